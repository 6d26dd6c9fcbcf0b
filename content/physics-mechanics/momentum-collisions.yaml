skills:
  - Find the change in momentum in a bounce
  - Link impulse, contact time and average force
  - Use conservation of momentum to find a recoil
  - Locate and use the center of mass
  - Find the speed and the energy lost when objects stick together
  - Find the velocities after a head-on elastic collision
lessons:
  - id: momentum-and-impulse
    title: Momentum and Impulse
    cards:
      - title: Momentum has a direction
        text: |
          **Momentum** is mass times velocity, $p = mv$, measured in kg·m/s. It is a vector, so choose a positive direction before you subtract.
          $$\Delta p = m(v_f - v_i)$$
          A 2 kg cart hits a bumper at +3 m/s and comes back at −1 m/s. Its change in momentum is $2(-1 - 3) = -8$ kg·m/s, more than if it had simply stopped.

          For a slanted bounce, find the change in each component separately.
      - title: Impulse changes momentum
        text: |
          A force acting for a time delivers an **impulse** $J$, measured in N·s. The net impulse equals the change in momentum:
          $$J = F_\text{net}\,\Delta t = \Delta p$$
          If the force varies, $F_\text{net}$ is its average, and the impulse is the **area** under the force-time graph.

          In a vertical impact, the weight is part of the net force too. The ground must both support the object and stop it.
      - title: More time means less force
        text: |
          A 0.5 kg ball arrives at 8 m/s and you catch it. Whatever you do, you must remove $0.5 \times 8 = 4$ kg·m/s of momentum.

          With stiff arms the stop takes 0.02 s, so the average force is
          $$F = \frac{4}{0.02} = 200\ \text{N}$$
          Draw your hands back so that it takes 0.2 s, and the force falls to 20 N.
    problems:
      - id: basketball-bounce
        title: A ball bounces off the floor
        skill: 1
        variants:
          - {m: 0.6, u: 6, v: 4.5}
          - {m: 0.4, u: 8, v: 5}
          - {m: 0.25, u: 7, v: 5}
        prompt: |
          A @{m} kg ball hits the floor moving straight down at @{u} m/s and rebounds straight up at @{v} m/s. Taking up as positive, what is its change in momentum?
        number:
          answer: m * (u + v)
          unit: kg·m/s
          slips:
            - value: m * (v - u)
              why: That subtracts the speeds, as if the ball had only slowed. It reversed, so its first velocity is negative.
            - value: -m * (u + v)
              why: That is initial minus final. The floor pushes up, so the change is positive.
        verify: near(ode(f(t, w) = answer / 0.01 / m, 0, -u, 0.01), v)
        steps:
          - title: Write the momentum before, with its sign
            text: |
              The ball is moving down, which is the negative direction.
              $$p_i = (@{m})(-@{u}) = @{-m * u}\ \text{kg}\cdot\text{m/s}$$
          - title: Write the momentum after
            text: |
              Now it is moving up.
              $$p_f = (@{m})(@{v}) = @{m * v}\ \text{kg}\cdot\text{m/s}$$
          - title: Take final minus initial
            text: |
              The two sizes add, because the floor first stops the ball and then launches it.
              $$\begin{aligned} \Delta p &= @{m * v} - (@{-m * u}) \\ &= @{m * (u + v)}\ \text{kg}\cdot\text{m/s} \end{aligned}$$
        takeaway: When an object reverses, its change in momentum uses the sum of the two speeds.
      - id: rank-impacts
        title: Three ways to hit a target
        skill: 1
        prompt: |
          Three balls of equal mass fly at the same speed into three different targets. Order the outcomes by the size of the ball's change in momentum, smallest first.
        order:
          - text: Tears straight through at half speed
            why: It keeps half of its momentum, so it loses only the other half.
          - text: Sticks and stops dead
            why: It loses all of its momentum, twice as much as the ball that tears through.
          - text: Bounces straight back at half speed
            why: It loses all of its momentum, and then gains half as much in the opposite direction.
        steps:
          - title: Write each final momentum with a sign
            text: |
              Let each ball arrive with momentum $p$. Tearing through leaves $+\tfrac12 p$, sticking leaves 0, and bouncing back leaves $-\tfrac12 p$.
          - title: Subtract the starting momentum
            text: |
              Taking the three outcomes in the same order gives
              $$\begin{aligned} \tfrac12 p - p &= -\tfrac12 p \\ 0 - p &= -p \\ -\tfrac12 p - p &= -\tfrac32 p \end{aligned}$$
          - title: Compare the sizes
            text: |
              Two of the balls end at the same speed, yet the one that bounces has three times the change of the one that carries on.
        takeaway: Bouncing back takes a larger change in momentum than stopping does.
      - id: egg-and-sheet
        title: Two ways to stop an egg
        skill: 2
        prompt: |
          Two identical eggs are thrown horizontally at the same speed. One hits a brick wall and breaks. The other hits a loosely hanging sheet and survives. Both end at rest. Compared with the wall, what does the sheet give its egg?
        choice:
          right: The same impulse, over a longer time
          wrong:
            - text: A smaller impulse, over a longer time
              why: It is the force that is smaller. Both eggs lose the same momentum, so they get the same impulse.
            - text: A smaller impulse, over the same time
              why: With a smaller impulse the egg would still be moving, and the sheet clearly takes longer to stop it.
            - text: A larger impulse, over a longer time
              why: That assumes the same force for a longer time. The force falls as the time grows.
        steps:
          - title: Compare the changes in momentum
            text: |
              Each egg goes from the same velocity to rest. Their changes in momentum are equal, so the impulses are too.
          - title: Compare the stopping times
            text: |
              The wall does not give way, so the egg stops almost at once. The sheet moves back with the egg and draws the stop out.
          - title: See why one egg survives
            text: |
              In $F = \Delta p/\Delta t$, the same top divided by a larger bottom gives a smaller force, and it is force that cracks a shell.
        takeaway: Cushioning cannot reduce the impulse needed to stop, but it spreads that impulse over more time.
      - id: racket-force
        title: The force of a tennis return
        skill: 2
        kind: chain
        variants:
          - {u: 20, v: 30, ms: 5}
          - {u: 25, v: 35, ms: 4}
          - {u: 18, v: 27, ms: 6}
        let:
          dp: 0.058 * (u + v)
        prompt: |
          A 58 g tennis ball arrives horizontally at @{u} m/s. A racket sends it straight back at @{v} m/s, and the contact lasts @{ms} ms. What is the size of the average force on the ball?
        number:
          answer: dp / (ms / 1000)
          decimals: 0
          unit: N
          slips:
            - value: 58 * (v - u) / ms
              why: That uses the difference of the speeds. The ball reverses, so its velocity changes by their sum.
            - value: 58 * v / ms
              why: That launches the ball from rest. The racket also has to stop its incoming motion.
        verify: near(ode(f(t, w) = answer / 0.058, 0, -u, ms / 1000), v)
        steps:
          - title: Find the change in velocity
            text: |
              Take the outgoing direction as positive, so that the ball arrives at $-@{u}$ m/s.
              $$\Delta v = @{v} - (-@{u}) = @{u + v}\ \text{m/s}$$
          - title: Find the impulse
            text: |
              It equals the change in momentum, with the mass in kilograms.
              $$J = (0.058)(@{u + v}) = @{dp}\ \text{N}\cdot\text{s}$$
          - title: Divide by the contact time
            text: |
              The whole impulse is delivered in @{ms} thousandths of a second.
              $$F = \frac{@{dp}}{@{ms / 1000}} = @{dp / (ms / 1000)}\ \text{N}$$
        takeaway: A small change in momentum still needs a large force if it happens in milliseconds.
      - id: kick-graph
        title: Speed from a force-time graph
        skill: 2
        kind: chain
        variants:
          - {F: 1600, T: 10, m: 0.4}
          - {F: 1200, T: 12, m: 0.45}
          - {F: 1200, T: 8, m: 0.4}
        let:
          J: F * T / 2000
        prompt: |
          The graph shows the net force on a @{m} kg ball as it is kicked from rest. How fast does the ball leave the foot?
        figures:
          - alt: The force rises steadily from zero to @{F} N at @{T / 2} ms, then falls steadily to zero at @{T} ms.
            plot: |
              x 0..12 "t (ms)" step=2
              y 0..2000 "F (N)" step=400
              line 0,0 @{T / 2},@{F} @{T},0
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: J / m}
          wrong:
            - value: 2 * J / m
              why: That applies the peak force for the whole contact. The average force is only half of the peak.
            - value: J / (2 * m)
              why: That stops at the peak of the graph. The force still pushes forward while it fades.
            - value: J
              why: That is the impulse, which equals the momentum. It still has to be divided by the mass.
        verify: near(answer, integrate(acc(t) = F / m * (1 - abs(2000 * t / T - 1)), 0, T / 1000))
        steps:
          - title: Decide what the area under this graph means
            text: |
              Force times time is impulse. The shape is a triangle @{F} N tall, with a base of @{T} ms, or @{T / 1000} s.
          - title: Work out that area
            text: |
              A triangle fills half of its rectangle.
              $$J = \tfrac12(@{T / 1000})(@{F}) = @{J}\ \text{N}\cdot\text{s}$$
          - title: Turn the impulse into a speed
            text: |
              The ball started with no momentum, so now $mv = J$.
              $$v = \frac{@{J}}{@{m}} = @{J / m}\ \text{m/s}$$
        takeaway: The area under a force-time graph is the change in momentum.
      - id: glancing-bounce
        title: A slanted bounce off a wall
        skill: 1
        kind: chain
        variants:
          - {m: 0.17, v: 12, q: 35}
          - {m: 0.16, v: 20, q: 25}
          - {m: 0.17, v: 15, q: 40}
        let:
          vn: v * sind(q)
        prompt: |
          A @{m} kg puck hits a wall at @{v} m/s, along a path at @{q}° **to the wall**. It glances off at the same speed and the same angle. What is the size of its change in momentum?
        figures:
          - alt: Seen from above, a puck comes in at @{q}° to a wall and leaves at @{q}° to the wall, still moving to the right.
            diagram: |
              height 130
              ground -5,0 5,0
              arrow 5<@{180 - q} 0,0 "@{v} m/s" blue mid above-right
              arrow 0,0 5<@{q} "@{v} m/s" orange tip above
              angle 5<@{180 - q} 0,0 -5,0 "@{q}°"
              angle 5,0 0,0 5<@{q} "@{q}°"
        choice:
          show: '@{fix(it, 2)} kg·m/s'
          right: {value: 2 * m * vn}
          wrong:
            - value: '0'
              why: The speed is unchanged, but momentum is a vector and its direction has changed.
            - value: 2 * m * v
              why: That reverses the whole velocity, as in a head-on bounce. The motion along the wall carries on.
            - value: 2 * m * v * cosd(q)
              why: The angle is measured from the wall, so cosine gives the part along the wall, which does not change.
        verify: near(answer, abs(polar(m * v, q) - polar(m * v, -q)))
        steps:
          - title: Split the velocity along the wall and into it
            text: |
              Along the wall, the puck has $v\cos\theta$ both before and after, in the same direction. That part adds nothing to the change.
          - title: Find the part that reverses
            text: |
              The component into the wall is opposite the @{q}° angle.
              $$@{v}\sin @{q}^\circ \approx @{fix(vn, 2)}\ \text{m/s}$$
          - title: Find the change in that part
            text: |
              It goes from @{fix(vn, 2)} m/s inward to @{fix(vn, 2)} m/s outward, a change of twice that size.
              $$\begin{aligned} \Delta p &= 2(@{m})(@{fix(vn, 2)}) \\ &\approx @{fix(2 * m * vn, 2)}\ \text{kg}\cdot\text{m/s} \end{aligned}$$
        takeaway: In a mirror-like bounce, only the momentum at right angles to the wall changes.
      - id: gymnast-landing
        title: The floor's force in a landing
        skill: 2
        kind: chain
        variants:
          - {m: 50, v: 4, t: 0.25}
          - {m: 60, v: 3, t: 0.2}
          - {m: 45, v: 5, t: 0.3}
        let:
          net: m * v / t
        prompt: |
          A @{m} kg gymnast is falling straight down at @{v} m/s when her feet touch the floor. She bends her knees and comes to rest in @{t} s. What average force does the **floor** exert on her? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: net + m * 9.8
          decimals: 0
          unit: N
          slips:
            - value: net
              why: That is the net force. Gravity keeps pulling during the landing, so the floor must supply her weight as well.
            - value: net - m * 9.8
              why: That subtracts the weight. Gravity works against the stop, so the floor must push harder, not less.
        verify: near(integrate(acc(s) = answer / m - 9.8, 0, t), v)
        steps:
          - title: Find the momentum to be removed
            text: |
              With up as positive, her velocity goes from $-@{v}$ m/s to zero.
              $$\Delta p = (@{m})(@{v}) = @{m * v}\ \text{kg}\cdot\text{m/s}$$
          - title: Find the average net force
            text: |
              Impulse over time gives the total of all the forces on her.
              $$F_\text{net} = \frac{@{m * v}}{@{t}} = @{net}\ \text{N}$$
          - title: Separate the floor's force from gravity
            text: |
              The net force is $N - mg$, so add the weight to get $N$.
              $$N = @{net} + (@{m})(9.8) = @{net + m * 9.8}\ \text{N}$$
        takeaway: Change in momentum over time gives the net force, so in a landing the floor supplies that plus the weight.
  - id: recoil-and-center-of-mass
    title: Recoil and the Center of Mass
    cards:
      - title: Internal forces keep the total
        text: |
          When two objects push on each other, they get equal and opposite impulses. So with no net **outside** force, their total momentum is conserved:
          $$p_\text{before} = p_\text{after}$$
          A spring between a 1 kg cart and a 4 kg cart pushes them apart from rest. The total stays zero. If the light cart leaves at +8 m/s, the heavy one must carry −8 kg·m/s, so it **recoils** at −2 m/s. Kinetic energy is not conserved here: the spring supplies it.
      - title: The center of mass
        text: |
          The **center of mass** is the average position of a system, weighted by mass:
          $$x_\text{cm} = \frac{m_1x_1 + m_2x_2 + \cdots}{m_1 + m_2 + \cdots}$$
          A uniform rod or plate counts as one mass at its middle.

          With 3 kg at $x = 0$ and 1 kg at $x = 8$ m, the center is at $(0 + 8)/4 = 2$ m, nearer the heavier mass.
        figures:
          - alt: A 3 kg mass is at 0 and a 1 kg mass at 8 on a number line. The center of mass is at 2.
            diagram: |
              numberline 0..8 step=2
              circle 0,0.9 0.55 blue fill
              circle 8,0.7 0.35 blue fill
              text 0,1.9 "3 kg"
              text 8,1.5 "1 kg"
              point 2,0 "center" orange above
      - title: The center of mass keeps its course
        text: |
          A system's total momentum is its total mass times the velocity of its center of mass. Internal forces cannot change that velocity.

          So if everything starts at rest, and no net outside force acts, the center of mass **stays where it is**. The two carts show this. After one second, the 1 kg cart is at +8 m and the 4 kg cart is at −2 m, and $(1)(8) + (4)(-2) = 0$.
    problems:
      - id: astronaut-throw
        title: An astronaut throws a tool bag
        skill: 3
        variants:
          - {M: 120, m: 6, v: 4}
          - {M: 100, m: 10, v: 3.5}
          - {M: 125, m: 12, v: 2.5}
        prompt: |
          An astronaut floats at rest beside her station, holding a @{m} kg tool bag. She throws it so that it moves at @{v} m/s relative to the station. Her mass with her suit, but without the bag, is @{M} kg. How fast does she drift the other way?
        number:
          answer: m * v / M
          unit: m/s
          slips:
            - value: m * v / (M + m)
              why: That still counts the bag as part of her. After the throw, only @{M} kg recoils.
            - value: v * sqrt(m / M)
              why: That gives her the same kinetic energy as the bag. It is the momenta that are equal in size.
        verify: near(M * integrate(back(t) = answer, 0, 10), m * integrate(out(t) = v, 0, 10))
        steps:
          - title: Find the total momentum before the throw
            text: |
              She and the bag are at rest, so it is zero. The throw is a force between the two of them, so the total stays zero.
          - title: Find the bag's momentum
            text: |
              Take the direction of the throw as positive.
              $$p = (@{m})(@{v}) = @{m * v}\ \text{kg}\cdot\text{m/s}$$
          - title: Give her the opposite momentum
            text: |
              To keep the total at zero, she must carry $-@{m * v}$ kg·m/s. Her speed is
              $$\frac{@{m * v}}{@{M}} = @{m * v / M}\ \text{m/s}$$
        takeaway: Objects that push apart from rest get equal and opposite momenta, so the heavier one moves more slowly.
      - id: loaded-bar
        title: The balance point of a loaded bar
        skill: 4
        variants:
          - {L: 2, M: 4, a: 2, b: 10}
          - {L: 1.5, M: 6, a: 7, b: 2}
          - {L: 1.2, M: 2, a: 1, b: 5}
        let:
          S: M * L / 2 + b * L
          tot: M + a + b
        prompt: |
          A uniform @{M} kg bar is @{L} m long. A small @{a} kg weight is fixed to its left end, and a small @{b} kg weight to its right end. How far from the left end is the center of mass?
        figures:
          - alt: A bar @{L} m long has @{a} kg at its left end and @{b} kg at its right end.
            diagram: |
              beam 0,0 8,0
              circle 0,0 0.35 blue fill
              circle 8,0 0.35 blue fill
              text 0,0.9 "@{a} kg"
              text 8,0.9 "@{b} kg"
              dim 0,0 8,0 "@{L} m" below offset=28
        number:
          answer: S / tot
          decimals: 2
          unit: m
          slips:
            - value: b * L / (a + b)
              why: That leaves out the bar's own @{M} kg, which draws the center toward the middle.
            - value: L - S / tot
              why: That is the distance from the right end. The center lies nearer the heavier weight.
            - value: L / 2
              why: That is the middle of the bar, which would be right only if the two weights were equal.
        verify: near(a * answer, b * (L - answer) + integrate(turn(x) = M / L * (x - answer), 0, L))
        steps:
          - title: Replace each part by a mass at one point
            text: |
              Measure from the left end. The weights are at 0 and @{L} m, and the uniform bar counts as @{M} kg at its middle, @{L / 2} m.
          - title: Weight each position by its mass
            text: |
              The left weight is at zero, so it adds nothing to this sum.
              $$(@{M})(@{L / 2}) + (@{b})(@{L}) = @{S}\ \text{kg}\cdot\text{m}$$
          - title: Divide by the total mass
            text: |
              The left weight does count here.
              $$x_\text{cm} = \frac{@{S}}{@{a} + @{M} + @{b}} = @{fix(S / tot, 2)}\ \text{m}$$
        takeaway: Treat a uniform object as a point mass at its middle, then take the mass-weighted average.
      - id: recoil-energy-share
        title: Sharing a spring's energy
        skill: 3
        kind: chain
        variants:
          - {m: 1, M: 3, E: 24}
          - {m: 2, M: 4, E: 30}
          - {m: 0.5, M: 2, E: 20}
        let:
          r: M / m
        prompt: |
          A light spring storing @{E} J is held between a @{m} kg cart and a @{M} kg cart, at rest on a frictionless track. It is released, and all its energy goes to the carts. How much kinetic energy does the **lighter** cart get?
        choice:
          show: '@{fix(it, 1)} J'
          right: {value: E * r / (r + 1)}
          wrong:
            - value: E / 2
              why: The carts get momenta of equal size, but not equal energies. The faster cart gets more.
            - value: E / (r + 1)
              why: That shares the energy in proportion to mass, as if both carts left at the same speed.
            - value: E * r^2 / (r^2 + 1)
              why: That compares only the squares of the speeds. Kinetic energy also depends on the mass.
        verify: near(m * sqrt(2 * answer / m), M * sqrt(2 * (E - answer) / M))
        steps:
          - title: Use momentum to compare the speeds
            text: |
              The total momentum stays zero, so the two carts have the same size of $mv$. The heavy cart has @{r} times the mass, so the light cart has @{r} times the speed.
          - title: Compare the kinetic energies
            text: |
              Write $K = \tfrac12(mv)v$. The factor $mv$ is the same for both, so energy goes with speed, and the light cart gets @{r} times as much.
          - title: Divide up the spring's energy
            text: |
              The light cart takes @{r} parts out of @{r + 1}.
              $$K = \frac{@{r}}{@{r + 1}} \times @{E} = @{E * r / (r + 1)}\ \text{J}$$
        takeaway: In a recoil from rest, the lighter object carries away most of the energy.
      - id: jump-off-cart
        title: Jumping forward off a moving cart
        skill: 3
        kind: chain
        variants:
          - {m: 40, M: 20, u: 3, v: 4}
          - {m: 50, M: 25, u: 1, v: 2.4}
          - {m: 45, M: 30, u: 2, v: 3}
        let:
          P: (m + M) * u
          w: (P - m * v) / M
        prompt: |
          A @{m} kg boy rides a @{M} kg cart that coasts forward at @{u} m/s without friction. He jumps off the front, moving horizontally at @{v} m/s relative to the ground. Taking forward as positive, what is the cart's velocity just afterward?
        number:
          answer: w
          decimals: 1
          unit: m/s
          slips:
            - value: -m * v / M
              why: That sets the total momentum to zero, but the boy and cart were already moving.
            - value: (M * u - m * v) / M
              why: That leaves the boy out of the starting momentum. He was moving with the cart.
            - value: u
              why: That leaves the cart unaffected. To speed himself up, he has to push it backward.
        verify: near(m * (v - u), M * (u - answer))
        steps:
          - title: Find the momentum while they ride together
            text: |
              Both masses move at @{u} m/s, and no outside horizontal force will change this total.
              $$(@{m} + @{M})(@{u}) = @{P}\ \text{kg}\cdot\text{m/s}$$
          - title: Take away the boy's share
            text: |
              He leaves with $(@{m})(@{v}) = @{m * v}$ kg·m/s. The cart must have the rest.
              $$@{P} - @{m * v} = @{P - m * v}\ \text{kg}\cdot\text{m/s}$$
          - title: Divide by the cart's mass
            text: |
              The sign shows that his backward push @{w > 0 ? "slows the cart without reversing it" : "is enough to reverse the cart"}.
              $$v = \frac{@{P - m * v}}{@{M}} = @{w}\ \text{m/s}$$
        takeaway: Conserved momentum keeps its starting value, which need not be zero.
      - id: walk-on-raft
        title: Walking along a raft
        skill: 4
        kind: chain
        variants:
          - {m: 60, M: 140, L: 4}
          - {m: 75, M: 125, L: 4}
          - {m: 50, M: 150, L: 3}
        let:
          d: m * L / (m + M)
        prompt: |
          A @{m} kg woman stands on a @{M} kg raft, at rest on a still lake. She walks @{L} m in a straight line, measured **along the raft**, and stops. How far does the raft move over the water? Ignore the water's resistance.
        number:
          answer: d
          decimals: 2
          unit: m
          slips:
            - value: m * L / M
              why: That moves her the full @{L} m over the water. The raft slides back under her, so she covers less.
            - value: L - d
              why: That is how far she moves over the water. The heavier raft moves less.
        verify: near((m * (1 + L - answer) + M * (3 - answer)) / (m + M), (m * 1 + M * 3) / (m + M))
        steps:
          - title: Find the point that cannot move
            text: |
              No outside horizontal force acts, and everything starts at rest. So the center of mass of the woman and raft stays put.
          - title: Measure both movements over the water
            text: |
              Let the raft slide back by $d$. It carries her back too, so she advances only $@{L} - d$. To keep the center fixed, mass times distance must match.
              $$@{m}(@{L} - d) = @{M}d$$
          - title: Collect the terms in the unknown
            text: |
              Expanding and adding $@{m}d$ to both sides gives $@{m * L} = @{m + M}d$.
              $$d = \frac{@{m * L}}{@{m + M}} = @{d}\ \text{m}$$
        takeaway: Parts of an isolated system can shift, but only in ways that leave its center of mass on course.
  - id: collisions
    title: Sticking and Bouncing
    cards:
      - title: When objects stick
        text: |
          Total momentum is conserved in any collision where outside forces are negligible. Kinetic energy usually is not. The most is lost, to heat and dents, when the objects stick together in a **perfectly inelastic** collision:
          $$m_1v_1 + m_2v_2 = (m_1 + m_2)v$$
          A 1 kg lump of clay at 6 m/s hits a resting 2 kg lump. They move off at $6/3 = 2$ m/s, and the kinetic energy falls from 18 J to 6 J.
      - title: When objects bounce perfectly
        text: |
          An **elastic** collision conserves kinetic energy as well as momentum. Head-on, this has a simple meaning: the objects **separate as fast as they approached**. With primes for the velocities afterward,
          $$v_2' - v_1' = v_1 - v_2$$
          Combine that with conservation of momentum. If object 2 starts at rest, the result is
          $$v_1' = \frac{m_1 - m_2}{m_1 + m_2}\,v_1$$
          $$v_2' = \frac{2m_1}{m_1 + m_2}\,v_1$$
      - title: An elastic collision, worked out
        text: |
          A 4 kg cart at 5 m/s hits a resting 1 kg cart elastically. They approach at 5 m/s, so if the heavy cart leaves at $v$, the light one leaves at $v + 5$. The momentum stays 20 kg·m/s:
          $$4v + (v + 5) = 20$$
          So $v = 3$ m/s, and the light cart leaves at 8 m/s. As a check, the kinetic energy was 50 J, and is now $18 + 32 = 50$ J.
    problems:
      - id: skaters-hold-on
        title: Two skaters meet and hold on
        skill: 5
        variants:
          - {A: 70, u: 4, B: 50, w: 2}
          - {A: 60, u: 2, B: 40, w: 5}
          - {A: 55, u: 3, B: 70, w: 1.5}
        let:
          P: A * u - B * w
        prompt: |
          A @{A} kg skater gliding east at @{u} m/s meets a @{B} kg skater gliding west at @{w} m/s, head-on. They hold on to each other. Taking east as positive and ignoring friction, what is their shared velocity?
        number:
          answer: P / (A + B)
          decimals: 2
          unit: m/s
          slips:
            - value: (A * u + B * w) / (A + B)
              why: That counts both momenta as positive, as if both skaters were heading east.
            - value: (u - w) / 2
              why: That averages the two velocities, which works only for equal masses.
        verify: near(A * (u - answer), B * (answer + w))
        steps:
          - title: Give each momentum its sign
            text: |
              West is negative, so in kg·m/s the skaters bring
              $$\begin{aligned} (@{A})(@{u}) &= @{A * u} \\ (@{B})(-@{w}) &= @{-B * w} \end{aligned}$$
          - title: Find the total that must be kept
            text: |
              Their pushes on each other cancel, so the pair still has $@{A * u} - @{B * w} = @{P}$ kg·m/s afterward.
          - title: Share it over the combined mass
            text: |
              They now move as one object, heading @{P > 0 ? "east" : "west"}.
              $$v = \frac{@{P}}{@{A} + @{B}} = @{P / (A + B)}\ \text{m/s}$$
        takeaway: Objects that stick move off in the direction of the larger momentum, which need not belong to the larger mass.
      - id: elastic-cases
        title: How the target's mass matters
        skill: 6
        prompt: |
          A moving ball hits a resting target head-on, in an elastic collision. Match each target to what the **incoming ball** does afterward.
        match:
          - left: Half the ball's mass
            right: Goes on at a third of its speed
            why: The ball is the heavier one, so the target cannot stop it.
          - left: Equal to the ball's mass
            right: Stops dead
            why: The target takes over all of the momentum and all of the energy.
          - left: Twice the ball's mass
            right: Rebounds at a third of its speed
            why: The ball is the lighter one, so it reverses, but it hands over much of its energy.
          - left: A thousand times its mass
            right: Rebounds at nearly full speed
            why: The target acts like a wall. It barely moves, so it takes almost no energy.
        steps:
          - title: Write the ball's final velocity in terms of the masses
            text: |
              With a target of mass $M$ at rest, conserving both momentum and kinetic energy gives
              $$v' = \frac{m - M}{m + M}\,v$$
          - title: Try the lighter and the equal target
            text: |
              With $m = 2$ and $M = 1$, the fraction is $\tfrac13$, so the ball goes on. With equal masses, the top is zero, so it stops.
          - title: Try the heavier targets
            text: |
              With $m = 1$ and $M = 2$, the fraction is $-\tfrac13$, and the minus means a rebound. With $M = 1000$ it is $-999/1001$, almost $-1$.
        takeaway: In a head-on elastic hit on a resting target, the incoming object rebounds only if it is the lighter one.
      - id: coupling-loss
        title: Energy lost when carts latch
        skill: 5
        kind: chain
        variants:
          - {A: 2, u: 5, B: 3}
          - {A: 6, u: 4, B: 2}
          - {A: 3, u: 4, B: 9}
        let:
          v: A * u / (A + B)
          K0: A * u^2 / 2
          K: (A + B) * v^2 / 2
        prompt: |
          On a frictionless track, a @{A} kg cart moving at @{u} m/s runs into a resting @{B} kg cart, and they latch together. How much kinetic energy is lost?
        number:
          answer: K0 - K
          unit: J
          slips:
            - value: K
              why: That is the kinetic energy that remains, not the amount lost.
            - value: K0 - A * v^2 / 2
              why: That is what the first cart loses, but some of it goes into the second cart's motion.
            - value: '0'
              why: It is momentum that is conserved. Objects that stick together always lose kinetic energy.
        verify: near(answer, parallel(A, B) * u^2 / 2)
        steps:
          - title: Get the shared speed from momentum
            text: |
              Energy cannot give it, since we do not yet know how much is lost. The first cart's momentum is spread over both masses.
              $$v = \frac{(@{A})(@{u})}{@{A} + @{B}} = @{v}\ \text{m/s}$$
          - title: Find the kinetic energy before and after
            text: |
              One cart moves before the collision, and both move afterward.
              $$\begin{aligned} K_i &= \tfrac12(@{A})(@{u})^2 = @{K0}\ \text{J} \\ K_f &= \tfrac12(@{A + B})(@{v})^2 = @{K}\ \text{J} \end{aligned}$$
          - title: Take the difference
            text: |
              The latch turns the missing energy into heat and sound.
              $$@{K0} - @{K} = @{K0 - K}\ \text{J}$$
        takeaway: In a sticking collision, momentum gives the speed, and the speed then gives the energy lost.
      - id: elastic-target
        title: Gliders with springy bumpers
        skill: 6
        variants:
          - {A: 0.2, B: 0.6, u: 2}
          - {A: 0.2, B: 0.3, u: 1.5}
          - {A: 0.6, B: 0.2, u: 1.2}
        let:
          v1: (A - B) * u / (A + B)
          v2: 2 * A * u / (A + B)
          vc: A * u / (A + B)
        prompt: |
          On an air track, glider P (@{A} kg) moves at +@{u} m/s and hits glider Q (@{B} kg), which is at rest. The collision is elastic. What are their velocities afterward, in m/s?
        choice:
          show: '$v_P = @{fix(it[1], 1)}$, $v_Q = @{fix(it[2], 1)}$'
          right: {value: '[v1, v2]'}
          wrong:
            - value: '[0, u]'
              why: Gliders swap velocities only when their masses are equal. Here a swap would change the total momentum.
            - value: '[vc, vc]'
              why: That has them moving off together, which conserves momentum but loses kinetic energy.
            - value: '[0, A * u / B]'
              why: That assumes that P stops. It conserves momentum, but with unequal masses it changes the kinetic energy.
        verify: near(A * answer[1] + B * answer[2], A * u) and near(A * answer[1]^2 + B * answer[2]^2, A * u^2)
        steps:
          - title: Use what "elastic" says about the relative speed
            text: |
              The gliders approach at @{u} m/s, so they separate at @{u} m/s.
              $$v_Q = v_P + @{u}$$
          - title: Put that into conservation of momentum
            text: |
              P brings $(@{A})(@{u}) = @{A * u}$ kg·m/s, and the total stays at that.
              $$@{A}v_P + @{B}(v_P + @{u}) = @{A * u}$$
          - title: Solve for each velocity
            text: |
              Collecting terms gives $@{A + B}v_P + @{B * u} = @{A * u}$.
              $$\begin{aligned} v_P &= \frac{@{A * u} - @{B * u}}{@{A + B}} = @{v1}\ \text{m/s} \\ v_Q &= @{v1} + @{u} = @{v2}\ \text{m/s} \end{aligned}$$
              P is the @{A < B ? "lighter glider, so it rebounds" : "heavier glider, so it carries on forward"}.
        takeaway: An elastic outcome must pass two tests, keeping both the momentum and the relative speed.
      - id: ballistic-pendulum
        title: An arrow's speed from a swinging block
        skill: 5
        kind: chain
        variants:
          - {gm: 30, M: 1.47, c: 10}
          - {gm: 25, M: 0.975, c: 12}
          - {gm: 40, M: 1.16, c: 15}
        let:
          m: gm / 1000
          V: sqrt(19.6 * c / 100)
          u: (m + M) * V / m
        prompt: |
          A @{gm} g arrow flies horizontally into a @{M} kg block that hangs at rest on light cords, and sticks in it. The block then swings up through a height of @{c} cm. How fast was the arrow moving? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: u
          decimals: 1
          unit: m/s
          slips:
            - value: V * sqrt((m + M) / m)
              why: That turns all the arrow's kinetic energy into height. Most of it becomes heat as the arrow digs in.
            - value: V
              why: That is the speed of the block and arrow together, just after the hit.
        verify: 'w = gm * answer / (gm + 1000 * M); near(100 * integrate(rise(t) = w - 9.8 * t, 0, w / 9.8), c)'
        steps:
          - title: Split the event into the hit and the swing
            text: |
              The hit conserves momentum but loses mechanical energy. The swing conserves mechanical energy, while gravity and the cords change the momentum. We know the end, so work backward.
          - title: Use energy for the swing
            text: |
              From $\tfrac12 V^2 = gh$, the speed just after the hit was
              $$V = \sqrt{2(9.8)(@{c / 100})} \approx @{fix(V, 3)}\ \text{m/s}$$
          - title: Use momentum for the hit
            text: |
              The @{m} kg arrow brought all the momentum that the combined @{m + M} kg then had.
              $$v = \frac{(@{m + M})(@{fix(V, 3)})}{@{m}} \approx @{fix(u, 1)}\ \text{m/s}$$
        takeaway: Use momentum across a sticking collision, and mechanical energy only before or after it.
      - id: elastic-both-moving
        title: An elastic collision with both moving
        skill: 6
        kind: chain
        variants:
          - {A: 3, u: 2, B: 2, w: 1}
          - {A: 4, u: 3, B: 2, w: 1.5}
          - {A: 2, u: 5, B: 6, w: 1}
        let:
          P: A * u - B * w
          s: u + w
          v2: (P + A * s) / (A + B)
        prompt: |
          A @{A} kg cart moving right at @{u} m/s collides elastically, head-on, with a @{B} kg cart moving left at @{w} m/s. Taking right as positive, what is the velocity of the @{B} kg cart afterward?
        number:
          answer: v2
          decimals: 1
          unit: m/s
          slips:
            - value: 2 * A * u / (A + B)
              why: That uses the formula for a target at rest, but this cart was moving left.
            - value: P / (A + B)
              why: That is the velocity that they would share if they stuck together.
            - value: u
              why: That swaps the velocities, which happens only with equal masses.
        verify: 'v1 = (A * u - B * w - B * answer) / A; answer > v1 and near(A * v1^2 + B * answer^2, A * u^2 + B * w^2)'
        steps:
          - title: Total the momentum, with signs
            text: |
              The cart moving left counts as negative.
              $$(@{A})(@{u}) + (@{B})(-@{w}) = @{P}\ \text{kg}\cdot\text{m/s}$$
          - title: Link the two final velocities
            text: |
              The carts close at $@{u} + @{w} = @{s}$ m/s, and in an elastic collision they part just as fast. If the @{B} kg cart leaves at $v$, the other leaves at $v - @{s}$.
          - title: Conserve momentum and solve
            text: |
              Only one unknown is left.
              $$@{A}(v - @{s}) + @{B}v = @{P}$$
              $$v = \frac{@{P} + @{A * s}}{@{A + B}} = @{v2}\ \text{m/s}$$
          - title: Check the kinetic energy
            text: |
              The other cart leaves at $@{v2 - s}$ m/s. The two energies were $@{A * u^2 / 2} + @{B * w^2 / 2} = @{A * u^2 / 2 + B * w^2 / 2}$ J, and are now $@{A * (v2 - s)^2 / 2} + @{B * v2^2 / 2} = @{A * u^2 / 2 + B * w^2 / 2}$ J.
        takeaway: Equal speeds of approach and separation replace the energy equation and avoid a quadratic.
