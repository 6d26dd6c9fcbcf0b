skills:
  - Locate and use a system's center of mass
  - Choose a free-body diagram and recognize third-law pairs
  - Apply Newton's laws to balanced, accelerating and connected objects
  - Work with friction and spring forces, on the level and on inclines
  - Find gravitational field strength and apparent weight
  - Relate force, speed and radius on circular paths and in orbits
lessons:
  - id: systems-and-forces
    title: Systems and Free-Body Diagrams
    cards:
      - title: The center of mass
        text: |
          A system's center of mass is the average position of its parts, weighted by mass. Treat each uniform part as a point at its own center.
          $$x_\text{cm} = \frac{m_1x_1 + m_2x_2 + \cdots}{m_1 + m_2 + \cdots}$$
          With 4 kg at 0 m and 1 kg at 10 m, it lies at $10/5 = 2$ m, near the heavier part.

          Only **external** forces can accelerate this point. However the parts push or pull on each other, they cannot shift it from rest.
      - title: Every force has a source and a partner
        text: |
          A free-body diagram shows only the forces **on** one object, each exerted by something that you can name. Motion and inertia are not forces, and neither is $ma$.

          If A pushes on B, then B pushes on A equally hard in the opposite direction, whatever their masses or motion. These **third-law** partners act on different objects, so they never cancel on one diagram.
        figures:
          - alt: A free-body diagram of a sled shows a normal force up, the weight down, and a rope's tension up and to the right.
            diagram: |
              arrow 0,0 0,1.4 "F_N" green
              arrow 0,0 0,-2.4 "mg" orange
              arrow 0,0 angle=30 length=2 "F_T" blue
              point 0,0
              height 140
      - title: One equation for each axis and object
        text: |
          Split the forces into components, and apply $F_\text{net} = ma$ along each axis. At rest or at constant velocity, each sum is zero.

          Objects joined by a taut string share one size of acceleration. Treat them as one system to find it, and then isolate one object to find the tension.

          If 20 N pulls a 3 kg cart that tows a 2 kg cart without friction, both accelerate at $20/5 = 4$ m/s². The string alone pulls the rear cart, so its tension is $2 \times 4 = 8$ N.
    problems:
      - id: tile-center
        title: Center of mass of four tiles
        skill: 1
        variants:
          - {s: 10, n: 2}
          - {s: 12, n: 3}
          - {s: 16, n: 5}
        let:
          X: (4.5 + 0.5 * n) * s / (3 + n)
        prompt: |
          Four uniform square tiles, each @{s} cm on a side, are glued together as shown. Three have mass $m$, and one has mass $@{n}m$. How far to the right of the left edge is the center of mass?
        figures:
          - alt: Three tiles of mass m lie in a row. A fourth tile, of mass @{n}m, sits directly above the leftmost one.
            diagram: |
              rect 0,0 2,2 "m"
              rect 2,0 4,2 "m"
              rect 4,0 6,2 "m"
              rect 0,2 2,4 "@{n}m" fill
              dim 4,0 6,0 "@{s} cm" below
              height 160
        number:
          answer: X
          unit: cm
          slips:
            - value: 1.25 * s
              why: That averages the four centers equally, but the upper tile counts @{n} times.
            - value: 1.5 * s
              why: That is the center of the bottom row alone. The upper tile pulls the average to the left.
        verify: near((n + 1) * (answer - s / 2), (1.5 * s - answer) + (2.5 * s - answer))
        steps:
          - title: Replace each tile with a point at its center
            text: |
              The centers in the bottom row are @{s / 2} cm, @{1.5 * s} cm and @{2.5 * s} cm from the left edge.
          - title: Group the masses by horizontal position
            text: |
              Height has no effect on $x_\text{cm}$, so the left column counts as $@{n + 1}m$ at @{s / 2} cm. The total mass is $@{n + 3}m$.
          - title: Take the weighted average
            text: |
              The factor $m$ cancels from top and bottom.
              $$\frac{@{n + 1}(@{s / 2}) + @{1.5 * s} + @{2.5 * s}}{@{n + 3}} = @{X}\ \text{cm}$$
        takeaway: Find each coordinate of a center of mass separately, with every uniform piece placed at its own center.
      - id: truck-pushes-car
        title: A truck pushing a stalled car
        skill: 2
        prompt: |
          A heavy truck pushes a small stalled car along a level road, and both are speeding up. How does the truck's force on the car compare in size with the car's force on the truck, and why?
        choice:
          right: Equal, because they are the two sides of one interaction
          wrong:
            - text: Equal, because the net force on each vehicle is zero
              why: The sizes are equal, but both vehicles are speeding up, so each has a forward net force.
            - text: Greater, because otherwise the car could not speed up
              why: The car's push acts on the truck, so it plays no part in the net force on the car.
            - text: Greater, because the truck has more mass than the car
              why: The truck's greater mass means a greater net force on it. The two contact forces are still equal.
        steps:
          - title: Name the object that each force acts on
            text: |
              One force is by the truck on the car, and the other is by the car on the truck. They are a third-law pair, so they are equal in any state of motion.
          - title: Explain why the car still speeds up
            text: |
              Only one of the pair acts on the car. It exceeds the road's small resistance to the car, which leaves a forward net force.
          - title: Explain why the truck speeds up too
            text: |
              The road pushes the truck's driven tires forward harder than the car pushes the truck back.
        takeaway: Third-law forces are equal because they are one interaction, not because anything is in equilibrium.
      - id: rope-on-ice
        title: Hauling a sled across ice
        skill: 1
        kind: chain
        variants:
          - {n: 3, k: 2}
          - {n: 2, k: 3}
          - {n: 4, k: 2}
        let:
          c: 1 - 1 / k
        prompt: |
          A student of mass $m$ and a loaded sled of mass $@{n}m$ are at rest, a distance $L$ apart, on frictionless ice. She hauls on a light rope tied to the sled. How far has **she** moved over the ice at the instant when they are $L/@{k}$ apart?
        choice:
          show: '$@{frac(it)}L$'
          right: {value: c * n / (n + 1)}
          wrong:
            - value: c / (n + 1)
              why: That is how far the sled moves. The lighter of the two moves farther.
            - value: c / 2
              why: That splits the distance evenly. The forces are equal, but the masses and accelerations are not.
            - value: n / (n + 1)
              why: That is how far she would move before they met. They are still $L/@{k}$ apart.
        verify: near(answer + n * (answer + 1 / k), n)
        steps:
          - title: Find the point that cannot move
            text: |
              The rope's pulls are internal to the student and sled, and the ice exerts no horizontal force. Their center of mass stays at rest.
          - title: Relate the two distances
            text: |
              If she moves $d$ one way and the sled moves $s$ the other way, the weighted shifts must cancel.
              $$md = @{n}ms \quad\Rightarrow\quad s = \frac{d}{@{n}}$$
          - title: Make the distances add up to the gap closed
            text: |
              The separation has shrunk by $@{frac(c)}L$.
              $$d + \frac{d}{@{n}} = @{frac(c)}L$$
              $$d = @{frac(n, n + 1)} \cdot @{frac(c)}L = @{frac(c * n / (n + 1))}L$$
        takeaway: When only internal forces act on a system at rest, its parts move distances in inverse proportion to their masses.
      - id: hanging-in-a-bus
        title: A ball hanging in a bus
        skill: 2
        kind: chain
        prompt: |
          A bus moves to the **right** on a level road and is **slowing** at a constant rate. A ball hangs on a string from its ceiling, at rest relative to the bus. Which diagram shows the forces on the ball, as seen from the road?
        figures:
          - alt: All four diagrams show the weight pointing down. P adds a tension up and to the right. Q adds a tension up and to the left. R adds a tension up and to the left, and a horizontal force to the right. S adds a tension straight up and a horizontal force to the left.
            diagram: |
              arrow 0,0 0,-2 orange
              arrow 0,0 1.1,2 blue
              point 0,0
              text 0,-2.7 "P"
              arrow 3.4,0 3.4,-2 orange
              arrow 3.4,0 2.3,2 blue
              point 3.4,0
              text 3.4,-2.7 "Q"
              arrow 6.2,0 6.2,-2 orange
              arrow 6.2,0 5.1,2 blue
              arrow 6.2,0 7.3,0 green
              point 6.2,0
              text 6.2,-2.7 "R"
              arrow 9.8,0 9.8,-2 orange
              arrow 9.8,0 9.8,2 blue
              arrow 9.8,0 8.7,0 green
              point 9.8,0
              text 9.8,-2.7 "S"
        choice:
          right: Diagram Q
          wrong:
            - text: Diagram P
              why: That gives a net force along the velocity, which would speed the ball up. It is slowing with the bus.
            - text: Diagram R
              why: That adds a forward force that nothing exerts. The ball is accelerating, so its forces should not balance.
            - text: Diagram S
              why: That draws the braking as a separate force. Only the string touches the ball, so the string must supply it.
        steps:
          - title: List what can exert a force on the ball
            text: |
              Earth pulls it down and the string pulls along its own length. Nothing else touches it, so there are exactly two arrows.
          - title: Find the direction of the net force
            text: |
              The ball shares the motion of the bus. Moving right and slowing means that its acceleration, and so the net force, points left.
          - title: Tilt the tension to provide that force
            text: |
              The tension's vertical part balances the weight, and its horizontal part points left. That is diagram Q, with the ball hanging toward the front of the bus.
        takeaway: The real forces must add to a net force along the acceleration, with no extra arrow for the motion.
      - id: pulled-aside
        title: A lamp held to one side
        skill: 3
        prompt: |
          A lamp of mass $m$ is held at rest by two light cords. Cord 1 makes an angle $\theta$ with the ceiling, and cord 2 is horizontal. What is the tension in cord 2?
        figures:
          - alt: Cord 1 runs from the lamp up and to the left, meeting the ceiling at the angle θ. Cord 2 runs horizontally from the lamp to a wall on the right.
            diagram: |
              ground -0.5,4 7,4 above
              ground 7,4 7,0 right
              line 0,4 4,1.2 "1" below-left
              line 4,1.2 7,1.2 "2" above
              angle 4,1.2 0,4 4,4 "θ"
              block 4,0.7 1 1 "m"
              height 160
        choice:
          right: $mg/\tan\theta$
          wrong:
            - text: $mg\tan\theta$
              why: That measures $\theta$ from the vertical. Here it is measured from the horizontal ceiling.
            - text: $mg/\sin\theta$
              why: That is the tension in cord 1. Cord 2 balances only its horizontal part.
            - text: $mg\cos\theta$
              why: That takes the tension in cord 1 to be $mg$, but only its vertical part equals the weight.
        steps:
          - title: Balance the vertical forces
            text: |
              Cord 2 has no vertical part, so cord 1 holds up the whole weight. It is at $\theta$ to the horizontal.
              $$T_1\sin\theta = mg$$
          - title: Balance the horizontal forces
            text: |
              Cord 2 pulls right as hard as cord 1 pulls left.
              $$T_2 = T_1\cos\theta$$
          - title: Eliminate the other tension
            text: |
              Substitute $T_1 = mg/\sin\theta$.
              $$T_2 = \frac{mg\cos\theta}{\sin\theta} = \frac{mg}{\tan\theta}$$
              As cord 1 approaches the vertical, this falls to zero, as it should.
        takeaway: Start with the axis that has only one unknown force, and test the result at an extreme angle.
      - id: swapped-blocks
        title: Swapping two connected blocks
        skill: 3
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A block of mass $@{n}m$ on a frictionless table is tied to a hanging block of mass $m$. The string and pulley are ideal. After release, the acceleration is $a$ and the tension is $T$. The two blocks are then swapped and released again. What are the new acceleration and tension?
        figures:
          - alt: A block of mass @{n}m lies on a table. A string runs from it over a pulley at the table's edge to a hanging block of mass m.
            diagram: |
              ground 0,0 5.6,0
              block 2.5,0 1.6 1 "@{n}m" resting
              line 3.3,0.5 6,0.5
              pulley 6,0.1 0.4
              line 6.4,0.1 6.4,-1.6
              block 6.4,-2.05 0.9 0.9 "m"
              height 150
        choice:
          show: '$@{coef(frac(it[1]), "a")}$ and $@{coef(frac(it[2]), "T")}$'
          right: {value: '[n, 1]'}
          wrong:
            - value: '[n, n]'
              why: That scales the tension with the hanging weight. The heavier block is closer to free fall, so the string holds a smaller share of its weight.
            - value: '[1, 1]'
              why: The total mass is unchanged, but the weight that drives it is @{n} times as large.
            - value: '[1, 1 / n]'
              why: That gives the lighter table block the old acceleration. A heavier hanging block accelerates the system more.
        verify: s1 = inv([[n, -1], [1, 1]]) * [0, 10]; s2 = inv([[1, -1], [n, 1]]) * [0, 10 * n]; near(answer, s2 ./ s1)
        steps:
          - title: Treat both blocks as one system
            text: |
              The hanging weight accelerates a total mass of $@{n + 1}m$ in both trials.
              $$a = \frac{mg}{@{n + 1}m} \qquad a' = \frac{@{n}mg}{@{n + 1}m}$$
              So the new acceleration is $@{n}a$.
          - title: Isolate the table block before the swap
            text: |
              Tension is the only horizontal force on it.
              $$T = (@{n}m)\,a$$
          - title: Isolate the table block after the swap
            text: |
              Now a smaller mass has a larger acceleration, by the same factor.
              $$T' = m\,(@{n}a) = T$$
        takeaway: Find the acceleration from the whole system, and the tension from the block with the fewest forces on it.
  - id: friction-and-springs
    title: Friction, Springs and Inclines
    cards:
      - title: Two kinds of friction
        text: |
          **Kinetic** friction acts between sliding surfaces and has a fixed size. **Static** friction takes whatever size and direction prevent sliding, up to a limit.
          $$f_k = \mu_kF_N \qquad f_s \le \mu_sF_N$$
          Use $\mu_sF_N$ only when something is about to slip. Otherwise, find static friction from Newton's second law. A 100 N box with $\mu_s = 0.7$, pushed sideways with 30 N, feels 30 N of friction, not 70 N.

          The normal force comes from the balance perpendicular to the surface, and need not equal the weight.
      - title: Springs and slopes
        text: |
          An ideal spring pulls or pushes with a force $k\,\Delta x$, where $\Delta x$ is the **change** from its relaxed length. If 6 N lengthens a spring from 0.10 m to 0.13 m, then $k = 6/0.03 = 200$ N/m.

          On an incline, use axes along and across the surface. The weight has a part $mg\sin\theta$ down the slope and a part $mg\cos\theta$ into it. If nothing else pushes across the surface, $F_N = mg\cos\theta$.
        figures:
          - alt: A block rests on a slope of angle θ. Its weight points straight down, the normal force points away from the slope, and friction points up the slope.
            diagram: |
              polygon 0,0 7*cos(30deg),0 7<30
              angle 6,0 0,0 7<30 "θ"
              block 4.4<30 1.6 1 angle=30 resting name=G
              arrow G angle=120 length=1.9 "F_N" green
              arrow G angle=-90 length=2.2 "mg" orange
              arrow G G+1.3<30 "f" red
              height 160
    problems:
      - id: rank-friction
        title: Friction in four trials
        skill: 4
        prompt: |
          A crate that weighs 100 N is on a level floor, with $\mu_s = 0.6$ and $\mu_k = 0.4$. In each trial it starts at rest and is given a steady horizontal push. Order the trials by the friction force a moment later, smallest first.
        order:
          - text: Pushed with 30 N
            why: The crate stays put, so static friction matches the 30 N push.
          - text: Pushed with 80 N
            why: This beats the 60 N limit, so the crate slides against 40 N of kinetic friction.
          - text: Pushed with 55 N
            why: This is under the 60 N limit, so static friction is 55 N, more than in sliding.
          - text: Pushed with 70 N, with a 50 N load added
            why: The load raises the limit to 90 N, so the crate stays put and friction is 70 N.
        steps:
          - title: Find the most that static friction can supply
            text: |
              Without the load the limit is $0.6 \times 100 = 60$ N. With the load it is $0.6 \times 150 = 90$ N.
          - title: Deal with the trials that stay under the limit
            text: |
              The pushes of 30 N and 55 N, and the push of 70 N on the loaded crate, cause no sliding. Friction equals the push in each.
          - title: Use kinetic friction for the trial that slides
            text: |
              The 80 N push moves the crate, and friction drops to $0.4 \times 100 = 40$ N. The four forces are 30 N, 40 N, 55 N and 70 N.
        takeaway: Decide whether the surfaces slide before choosing how to find the friction.
      - id: book-against-wall
        title: Pressing harder on a book
        skill: 4
        prompt: |
          A book is held at rest against a rough vertical wall by a horizontal push from a frictionless rod. The push is then doubled. What happens to the friction force that the wall exerts on the book, and why?
        choice:
          right: It is unchanged, because it still balances the book's weight
          wrong:
            - text: It doubles, because the normal force from the wall doubles
              why: Doubling the normal force doubles the limit on static friction, not the friction actually needed.
            - text: It is unchanged, because the normal force equals the weight
              why: The wall's normal force is horizontal. It balances the push, so it doubles.
            - text: It is halved, because the push supports more of the weight
              why: A horizontal push has no vertical part, so it supports none of the weight.
        steps:
          - title: Sort the forces by direction
            text: |
              The push and the wall's normal force are horizontal. The weight and the friction, which acts along the wall, are vertical.
          - title: Balance each direction
            text: |
              The book stays at rest, so with a push $P$,
              $$F_N = P \qquad f_s = mg$$
          - title: See which equation the push enters
            text: |
              Doubling $P$ doubles $F_N$ and the limit $\mu_sF_N$. The book is further from slipping, but the friction is still $mg$.
        takeaway: The normal force sets the limit on static friction, while the other forces set its actual value.
      - id: spring-length-graph
        title: A spring constant from lab data
        skill: 4
        kind: chain
        variants:
          - {L0: 0.2, L1: 0.6, m: 0.8}
          - {L0: 0.3, L1: 0.5, m: 0.8}
          - {L0: 0.1, L1: 0.5, m: 0.6}
        prompt: |
          A student hangs different masses at rest from a light spring, and graphs the spring's total length against the mass. What is the spring constant? Use $g = 10$ m/s².
        figures:
          - alt: A straight line rises from a length of @{L0} m with no mass to @{L1} m with @{m} kg.
            plot: |
              x 0..1 "Mass (kg)" step=0.2
              y 0..0.7 "Length (m)" step=0.1
              line 0,@{L0} @{m},@{L1}
              point 0,@{L0}
              point @{m},@{L1}
        choice:
          show: '@{sig(it, 2)} N/m'
          right: {value: 10 * m / (L1 - L0)}
          wrong:
            - value: 10 * m / L1
              why: That divides by the total length. The force depends on the stretch beyond @{L0} m.
            - value: m / (L1 - L0)
              why: That divides the mass by the stretch. The force on the spring is the weight, $mg$.
            - value: (L1 - L0) / m
              why: That is the slope, which is $g/k$ on these axes. A stiffer spring would give a flatter line.
        verify: near(root(f(L) = answer * (L - L0) - 10 * m, 0, 100), L1)
        steps:
          - title: Relate the length to the hanging mass
            text: |
              At rest the spring's pull balances the weight. The intercept of the graph is the relaxed length $L_0$.
              $$k(L - L_0) = mg$$
          - title: Read one stretch and its force
            text: |
              A mass of @{m} kg weighs @{10 * m} N, and it stretches the spring by $@{L1} - @{L0} = @{L1 - L0}$ m.
          - title: Divide the force by the stretch
            text: |
              The line is straight, so any other point would give the same ratio.
              $$k = \frac{@{10 * m}}{@{L1 - L0}} = @{10 * m / (L1 - L0)}\ \text{N/m}$$
        takeaway: A spring constant is force per unit of stretch, which is the slope only on a graph of force against length or stretch.
      - id: acceleration-force-graph
        title: Mass and friction from one graph
        skill: 3
        kind: chain
        variants:
          - {F1: 8, F2: 12, a1: 1, a2: 3}
          - {F1: 12, F2: 20, a1: 1, a2: 3}
          - {F1: 6, F2: 8, a1: 2, a2: 4}
        let:
          m: (F2 - F1) / (a2 - a1)
          f: F1 - m * a1
        prompt: |
          A block slides along a level table, pulled forward by a horizontal force $F$. The graph shows its acceleration for a range of forces. What is the coefficient of kinetic friction? Use $g = 10$ m/s².
        figures:
          - alt: A straight line joins the point at @{F1} N and @{a1} m/s² to the point at @{F2} N and @{a2} m/s².
            plot: |
              x 0..@{F2 + 2} "F (N)" step=2
              y 0..5 "a (m/s²)" step=1
              line @{F1},@{a1} @{F2},@{a2}
              point @{F1},@{a1}
              point @{F2},@{a2}
        choice:
          show: '@{fix(it, 2)}'
          right: {value: f / (10 * m)}
          wrong:
            - value: F1 / (10 * m)
              why: That takes the smallest plotted force as the friction, but the block is already accelerating there.
            - value: f / (10 * F2 / a2)
              why: That finds the mass as $F/a$ at the upper point. The pull is not the net force.
            - value: f / m
              why: That divides the friction by the mass. The normal force is the weight, $mg$.
        verify: near(F1 / (a1 + 10 * answer), F2 / (a2 + 10 * answer))
        steps:
          - title: Write the second law for both marked points
            text: |
              Kinetic friction $f$ is the same at each, and $F - f = ma$.
              $$\begin{aligned} @{F1} - f &= m(@{a1}) \\ @{F2} - f &= m(@{a2}) \end{aligned}$$
          - title: Subtract to find the mass
            text: |
              Friction cancels, so the extra force accounts for the extra acceleration.
              $$m = \frac{@{F2} - @{F1}}{@{a2} - @{a1}} = @{m}\ \text{kg}$$
          - title: Recover the friction force
            text: |
              This is where the line, extended, would reach zero acceleration.
              $$f = @{F1} - (@{m})(@{a1}) = @{f}\ \text{N}$$
          - title: Divide by the normal force
            text: |
              The pull is horizontal, so the normal force equals the weight.
              $$\mu_k = \frac{@{f}}{(@{m})(10)} = @{fix(f / (10 * m), 2)}$$
        takeaway: On a graph of acceleration against applied force, the slope gives the mass and the force intercept gives the friction.
      - id: spring-on-rough-slope
        title: A block on a spring on a rough slope
        skill: 4
        kind: chain
        prompt: |
          A block of mass $m$ is on an incline of angle $\theta$, attached to a spring of constant $k$ that is fixed at the top. The coefficient of static friction is $\mu$. The block is pulled down the incline and let go. What is the **greatest** stretch of the spring at which the block stays at rest?
        figures:
          - alt: A block sits on an incline of angle θ. A spring runs parallel to the incline from the block up to a post at the top.
            diagram: |
              polygon 0,0 8*cos(30deg),0 8<30
              angle 6,0 0,0 8<30 "θ"
              point A 4.2<30 hidden
              point B 7.8<30 hidden
              block 3.5<30 1.4 1 "m" angle=30 resting
              spring A+0.5<120 B+0.5<120 "k"
              line B B+1.1<120 thick
              height 170
        choice:
          right: $\frac{mg}{k}(\sin\theta + \mu\cos\theta)$
          wrong:
            - text: $\frac{mg}{k}(\sin\theta - \mu\cos\theta)$
              why: That points friction up the slope, as it would if the block were about to slide down.
            - text: $\frac{mg}{k}(\cos\theta + \mu\sin\theta)$
              why: That swaps the components of the weight. The part along the slope must vanish when $\theta$ is zero.
            - text: $\frac{mg}{k}(\sin\theta + \mu)$
              why: That takes the normal force as $mg$. On an incline it is only $mg\cos\theta$.
        steps:
          - title: Decide which way the block is about to slip
            text: |
              At the greatest stretch, the spring is on the point of dragging the block **up** the incline. Static friction is at its limit and points down the incline.
          - title: Find the limit on friction
            text: |
              The spring is parallel to the surface, so the normal force balances only the weight's part $mg\cos\theta$.
              $$f = \mu mg\cos\theta$$
          - title: Balance the forces along the incline
            text: |
              The spring pulls against both gravity and friction.
              $$kx = mg\sin\theta + \mu mg\cos\theta$$
              $$x = \frac{mg}{k}(\sin\theta + \mu\cos\theta)$$
        takeaway: Static friction opposes the slip that is about to happen, which on a slope may be uphill.
      - id: pull-the-top-block
        title: Pulling the upper of two blocks
        skill: 4
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          A block of mass $m$ rests on a slab of mass $@{n}m$, which lies on a frictionless floor. The coefficient of static friction between them is $\mu$. A horizontal force $F$ pulls on the **upper** block. What is the largest $F$ for which the two move together?
        figures:
          - alt: A block of mass m sits on a longer slab of mass @{n}m. A force F pulls the upper block to the right.
            diagram: |
              ground 0,0 8,0
              block 3.5,0 4.4 1 "@{n}m" resting
              block 3.2,1 1.5 1 "m" resting
              arrow 3.95,1.5 6.4,1.5 "F" orange
        choice:
          show: '$@{coef(frac(it), "\mu mg")}$'
          right: {value: (n + 1) / n}
          wrong:
            - value: '1'
              why: That balances the pull against friction, but the upper block is accelerating, so the pull can exceed the friction.
            - value: n + 1
              why: That is the limit when the slab is pulled, so that friction has to accelerate only the small block.
            - value: n / (n + 1)
              why: That inverts the mass ratio. The pull accelerates more mass than the friction does, so it is the larger force.
        verify: near(answer - 1, 1 / n)
        steps:
          - title: Find the object that friction alone must accelerate
            text: |
              Friction from the block is the only horizontal force on the slab. The surfaces press together with $mg$, so this force is at most $\mu mg$.
          - title: Find the greatest shared acceleration
            text: |
              Beyond this value, the slab cannot keep up.
              $$a = \frac{\mu mg}{@{n}m} = \frac{\mu g}{@{n}}$$
          - title: Apply the second law to both together
            text: |
              Friction is internal to the pair, so $F$ is the net force on a mass of $@{n + 1}m$.
              $$F = @{n + 1}m \cdot \frac{\mu g}{@{n}} = @{frac(n + 1, n)}\mu mg$$
        takeaway: Stacked objects slip when the one that is driven only by friction reaches its greatest possible acceleration.
  - id: gravity-and-circles
    title: Gravity and Circular Motion
    cards:
      - title: Gravity and apparent weight
        text: |
          A spherical body of mass $M$ makes a gravitational field, at a distance $r$ from its **center**, of
          $$g = \frac{GM}{r^2}$$
          An object there has a weight $mg$. Doubling $M$ doubles the field, and doubling $r$ cuts it to a quarter.

          A scale reads the normal force, called the **apparent weight**. With $g = 10$ m/s², a 40 kg child accelerating upward at 2 m/s² needs a net force of 80 N, so the scale reads $400 + 80 = 480$ N.
      - title: Circles need an inward net force
        text: |
          An object moving on a circle accelerates toward the center. Add the components of the **real** forces in that direction, counting inward as positive.
          $$F_\text{in} - F_\text{out} = \frac{mv^2}{r}$$
          There is no separate centripetal force to draw. At steady speed, one lap takes a period $T$, so $v = 2\pi r/T$ and the acceleration is $4\pi^2r/T^2$.

          In a circular orbit gravity is the only force, and the satellite's own mass cancels.
          $$\frac{GM}{r^2} = \frac{v^2}{r}$$
        figures:
          - alt: An object on a circle has its velocity along the tangent and its acceleration toward the center.
            diagram: |
              circle 0,0 2 dashed gray
              point 0,0
              arrow 2,0 2,1.7 "v" blue
              arrow 2,0 0.7,0 "a" orange mid below
              point 2,0
              height 130
    problems:
      - id: denser-planet
        title: Surface gravity from size and density
        skill: 5
        kind: chain
        variants:
          - {b: 3, d: 2}
          - {b: 4, d: 3}
          - {b: 5, d: 4}
        prompt: |
          A spherical planet has @{b} times Earth's radius and $@{frac(1, d)}$ of Earth's average density. The gravitational field at Earth's surface is $g$. What is the field at the planet's surface?
        choice:
          show: '$@{frac(it)}g$'
          right: {value: b / d}
          wrong:
            - value: 1 / (d * b^2)
              why: That uses the density ratio as the mass ratio. The planet also has far more volume.
            - value: b^3 / d
              why: That is the mass ratio alone. The surface is also farther from the center.
            - value: b^2 / d
              why: That divides the mass by the radius once. The field falls with the square of the distance.
        verify: field(R, rho) = integrate(f(r) = 4 * pi * r^2 * rho, 0, R) / R^2; near(answer, field(b, 1 / d) / field(1, 1))
        steps:
          - title: Find how the mass compares with Earth's
            text: |
              Mass is density times volume, and a sphere's volume goes as the cube of its radius.
              $$\frac{M}{M_E} = \frac{@{b}^3}{@{d}} = @{frac(b^3, d)}$$
          - title: Allow for the distance from the center
            text: |
              The surface field is $GM/R^2$, so the larger radius divides it by $@{b}^2 = @{b^2}$.
          - title: Combine the two factors
            text: |
              The extra mass outweighs the extra distance.
              $$@{frac(b^3, d)} \cdot \frac{1}{@{b^2}}\,g = @{frac(b, d)}g$$
        takeaway: A planet's surface field is proportional to its average density times its radius.
      - id: coins-on-turntable
        title: Two coins on a turntable
        skill: 6
        kind: chain
        prompt: |
          Coin P, of mass $3m$, lies a distance $r$ from the axis of a level turntable. Coin Q, of mass $m$, lies at $2r$. Both have the same coefficient of static friction with the surface. The turntable's rate of rotation is raised very slowly. Which coin slips first, and why?
        choice:
          right: Q, because it has the greater acceleration
          wrong:
            - text: Q, because it has the smaller normal force
              why: A smaller mass lowers the friction available and the force needed by the same factor. Q would slip first even if it were the heavier coin.
            - text: P, because it needs the greater inward force
              why: P needs 1.5 times the force that Q does, but it has 3 times as much friction available.
            - text: P, because it moves on the tighter circle
              why: A tighter circle means more acceleration at equal speed. These coins have equal periods, and P is the slower.
        steps:
          - title: Find the condition for slipping
            text: |
              Static friction supplies the inward force, so a coin holds while $ma \le \mu_smg$. The mass cancels, and both coins slip at the same acceleration, $\mu_sg$.
          - title: Write the acceleration using what the coins share
            text: |
              They go around in the same period $T$, with $v = 2\pi r/T$.
              $$a = \frac{v^2}{r} = \frac{4\pi^2r}{T^2}$$
          - title: Compare the two coins
            text: |
              At twice the radius, Q always has twice the acceleration of P, so it reaches $\mu_sg$ sooner.
        takeaway: On one rotating platform, centripetal acceleration grows in proportion to the distance from the axis.
      - id: elevator-scale-graph
        title: An elevator's speed from a scale
        skill: 5
        kind: chain
        variants:
          - {m: 50, N1: 600, N2: 400, t1: 3, t2: 6, t3: 7}
          - {m: 40, N1: 500, N2: 300, t1: 3, t2: 5, t3: 7}
          - {m: 50, N1: 600, N2: 300, t1: 3, t2: 5, t3: 6}
        let:
          W: 10 * m
          a1: (N1 - W) / m
          a2: (N2 - W) / m
          v: a1 * t1 + a2 * (t3 - t2)
        prompt: |
          A @{m} kg student stands on a scale in an elevator that is at rest at $t = 0$. The graph shows the scale's reading. What is the elevator's velocity at $t = 8$ s, with up as positive? Use $g = 10$ m/s².
        figures:
          - alt: The reading is @{N1} N until @{t1} s, @{W} N until @{t2} s, @{N2} N until @{t3} s, and then @{W} N until 8 s.
            plot: |
              x 0..8 "t (s)" step=1
              y 0..700 "Reading (N)" step=100
              line 0,@{N1} @{t1},@{N1} @{t1},@{W} @{t2},@{W} @{t2},@{N2} @{t3},@{N2} @{t3},@{W} 8,@{W}
        choice:
          show: '$@{fix(it, 1)}$ m/s'
          right: {value: v}
          wrong:
            - value: '0'
              why: A reading equal to the weight means zero acceleration, which allows any constant velocity.
            - value: a2 * (t3 - t2)
              why: That has the elevator starting from rest when the reading drops. It is already moving up at @{a1 * t1} m/s.
            - value: a1 * t1
              why: That is the velocity before the low reading, during which the elevator slows.
        verify: 'near(answer, sum(map(1:8, f(k) = (k <= t1 ? N1 : (k > t2 and k <= t3 ? N2 : 10 * m)))) / m - 80)'
        steps:
          - title: Compare each reading with the true weight
            text: |
              The student weighs @{W} N throughout. The scale shows the upward normal force, so the net force is the reading minus @{W} N.
          - title: Find the two accelerations
            text: |
              Whenever the scale reads @{W} N, the velocity does not change. In the other two stages,
              $$a_1 = \frac{@{N1} - @{W}}{@{m}} = @{a1}\ \text{m/s}^2$$
              $$a_2 = \frac{@{N2} - @{W}}{@{m}} = @{a2}\ \text{m/s}^2$$
          - title: Add the changes in velocity
            text: |
              The slowing removes only part of what was gained, so the elevator is still rising.
              $$(@{a1})(@{t1}) + (@{a2})(@{t3 - t2}) = @{fix(v, 1)}\ \text{m/s}$$
        takeaway: A scale reveals acceleration, so the velocity depends on the whole history of its readings.
      - id: weighing-two-planets
        title: Comparing planets by their moons
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 4}
          - {a: 3, b: 2}
          - {a: 2, b: 3}
        prompt: |
          A small moon circles planet X, of mass $M$, with orbital radius $r$ and period $T$. A small moon of planet Y has a circular orbit of radius $@{a}r$ and period $@{b}T$. What is the mass of planet Y?
        choice:
          show: '$@{coef(frac(it), "M")}$'
          right: {value: a^3 / b^2}
          wrong:
            - value: a / b^2
              why: That is the ratio of the moons' accelerations. Planet Y produces its moon's acceleration from farther away.
            - value: a^2 / b^2
              why: That is the ratio of the squared speeds. The mass depends on $v^2r$, so one factor of the radius is missing.
            - value: b^2 / a^3
              why: That is upside down. At a given radius, a longer period means a weaker pull and less mass.
        verify: near(2 * pi * a / sqrt(answer / a), b * 2 * pi)
        steps:
          - title: Let gravity supply the centripetal acceleration
            text: |
              The moon's own mass cancels, and its speed is $2\pi r/T$.
              $$\frac{GM}{r^2} = \frac{4\pi^2r}{T^2}$$
          - title: Solve for the planet's mass
            text: |
              Multiply both sides by $r^2/G$.
              $$M = \frac{4\pi^2}{G} \cdot \frac{r^3}{T^2}$$
          - title: Scale from one planet to the other
            text: |
              The constant in front is the same for both.
              $$M_Y = \frac{@{a}^3}{@{b}^2}M = @{frac(a^3, b^2)}M$$
        takeaway: The mass of a central body is proportional to the cube of an orbit's radius over the square of its period.
      - id: ferris-wheel-readings
        title: Two readings on a Ferris wheel
        skill: 6
        kind: chain
        variants:
          - {Nt: 540, Nb: 660, R: 16}
          - {Nt: 475, Nb: 525, R: 18}
          - {Nt: 700, Nb: 900, R: 20}
        let:
          W: (Nt + Nb) / 2
          F: (Nb - Nt) / 2
          m: W / 10
        prompt: |
          A rider on a Ferris wheel moves at constant speed on a vertical circle of radius @{R} m. The seat pushes up on her with @{Nt} N at the top and @{Nb} N at the bottom. What is her speed? Use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} m/s'
          right: {value: sqrt(F * R / m)}
          wrong:
            - value: sqrt(2 * F * R / m)
              why: That takes the whole difference between the readings as the net force. Each reading differs from her weight by half of it.
            - value: sqrt(Nb * R / m)
              why: That treats the seat's push at the bottom as the net force, leaving out her weight.
            - value: sqrt(10 * R)
              why: At that speed gravity alone would supply the inward force, and the seat would not push at all at the top.
        verify: near(Nt / Nb, (10 - answer^2 / R) / (10 + answer^2 / R))
        steps:
          - title: Write the second law toward the center at both places
            text: |
              Inward is down at the top and up at the bottom. The net force $F$ has the same size at each.
              $$\begin{aligned} mg - @{Nt} &= F \\ @{Nb} - mg &= F \end{aligned}$$
          - title: Solve for the net force and the mass
            text: |
              Adding the equations removes the weight.
              $$F = \frac{@{Nb} - @{Nt}}{2} = @{F}\ \text{N}$$
              Her weight is then $@{Nt} + @{F} = @{W}$ N, so her mass is @{m} kg.
          - title: Find the speed that needs this force
            text: |
              Rearrange $F = mv^2/R$.
              $$v = \sqrt{\frac{(@{F})(@{R})}{@{m}}} = @{fix(sqrt(F * R / m), 1)}\ \text{m/s}$$
        takeaway: On a steady vertical circle, the apparent weight swings equally far above and below the true weight.
      - id: conical-pendulum
        title: A ball circling on a string
        skill: 6
        kind: chain
        prompt: |
          A small ball on a light string of length $L$ moves at constant speed in a horizontal circle. The string makes an angle $\theta$ with the vertical. What is the ball's speed?
        figures:
          - alt: A string of length L hangs from the ceiling at the angle θ to the vertical. The ball at its end follows a dashed horizontal circle.
            diagram: |
              ground -1.5,4 1.5,4 above
              line 0,4 0,0 dashed gray
              ellipse 0,0 2.6 0.6 dashed gray
              line 0,4 2.6,0 "L"
              angle 0,0 0,4 2.6,0 "θ"
              circle 2.6,0 0.22 fill blue
              height 170
        choice:
          right: $\sqrt{gL\sin\theta\tan\theta}$
          wrong:
            - text: $\sqrt{gL\tan\theta}$
              why: That uses $L$ as the radius. The circle is horizontal, with radius $L\sin\theta$.
            - text: $\sqrt{gL\sin^2\theta}$
              why: That sets the tension equal to $mg$, but only its vertical part balances the weight.
            - text: $\sqrt{gL\sin^2\theta\cos\theta}$
              why: That balances forces along the string to get a tension of $mg\cos\theta$. The acceleration has a part along the string, so they do not balance there.
        steps:
          - title: Choose axes that suit the acceleration
            text: |
              The ball accelerates horizontally, toward the center of its circle. The vertical forces therefore balance.
              $$F_T\cos\theta = mg$$
          - title: Apply the second law toward the center
            text: |
              Only the tension has a horizontal part.
              $$F_T\sin\theta = \frac{mv^2}{r}$$
              Dividing by the vertical equation gives $\tan\theta = v^2/(gr)$.
          - title: Put in the radius of the circle
            text: |
              The ball is $r = L\sin\theta$ from the vertical axis.
              $$v = \sqrt{gL\sin\theta\tan\theta}$$
        takeaway: Point one axis at the center of the circle, and balance forces only along the axis that has no acceleration.
