skills:
  - Decide which forces belong on a free-body diagram
  - Name the third-law partner of a force
  - Link the forces on an object to its acceleration
  - Work out static and kinetic friction on level ground
  - Find the acceleration of a block on a slope
  - Find the tension in a rope between two masses
lessons:
  - id: forces-and-pairs
    title: Forces and Their Partners
    cards:
      - title: Every force has a source
        text: |
          A **free-body diagram** shows only the forces acting **on** one object. Start with its **weight**, $W = mg$, the Earth's downward pull. Then add a force for whatever touches it:

          - A surface pushes at right angles to itself with a **normal force** $N$.
          - A rough surface adds **friction** $f$ along itself, against slipping.
          - A rope pulls along its length with a **tension** $T$.

          If you cannot name what exerts a force, leave it out. Motion is not a force.
        figures:
          - alt: A box dragged to the right has tension to the right, friction to the left, a normal force up and its weight down.
            diagram: |
              height 150
              block 0,0 1.4 1
              arrow 0,0.5 0,2 "N" green
              arrow 0,-0.5 0,-2 "W" orange
              arrow 0.7,0 2.8,0 "T" blue
              arrow -0.7,0 -2,0 "f" red
      - title: Balanced forces keep velocity steady
        text: |
          **Newton's first law:** an object stays at rest, or keeps a constant velocity, exactly when the forces on it add to zero. An unbalanced force is needed to **change** the velocity, and it points the way of the change.

          A parachutist who weighs 700 N with her gear sinks at a steady 5 m/s. Her velocity is not changing, so the air must push up with exactly 700 N, even though she is moving down.
      - title: Forces come in pairs
        text: |
          **Newton's third law:** if A exerts a force on B, then B exerts a force of the same size and kind on A, in the opposite direction. To find the partner, swap the two names. A foot pushes the ground backward, so the ground pushes the foot forward.

          Partners act on **different** objects, so they never cancel on one diagram. Their effects can differ, too: acceleration is force divided by mass, so the lighter object responds more.
    problems:
      - id: sliding-book-diagram
        title: Forces on a sliding book
        skill: 1
        prompt: |
          A book has been shoved across a level table. The hand has let go, and the book is sliding to the **right** and slowing down. Which diagram shows the forces on it? Ignore the air.
        figures:
          - alt: Four diagrams each have equal up and down arrows. P adds an arrow to the right. Q adds a long arrow to the left and a short one to the right. R adds an arrow to the left. S adds nothing.
            diagram: |
              height 240
              block 0,5 0.9 0.9 "P"
              arrow 0,5.45 0,6.9 blue
              arrow 0,4.55 0,3.1 blue
              arrow 0.45,5 2,5 blue
              block 6,5 0.9 0.9 "Q"
              arrow 6,5.45 6,6.9 blue
              arrow 6,4.55 6,3.1 blue
              arrow 5.55,5 4,5 blue
              arrow 6.45,5 7.3,5 blue
              block 0,0.5 0.9 0.9 "R"
              arrow 0,0.95 0,2.4 blue
              arrow 0,0.05 0,-1.4 blue
              arrow -0.45,0.5 -2,0.5 blue
              block 6,0.5 0.9 0.9 "S"
              arrow 6,0.95 6,2.4 blue
              arrow 6,0.05 6,-1.4 blue
        choice:
          right: Diagram R
          wrong:
            - text: Diagram P
              why: That draws a force along the motion. A net force to the right would make the book speed up.
            - text: Diagram Q
              why: That keeps a leftover push. The hand's force ended when the hand lost contact.
            - text: Diagram S
              why: That leaves out friction. With balanced forces, the book would slide on at a steady speed.
        steps:
          - title: List what can exert a force on the book now
            text: |
              The Earth pulls it down. The only thing touching it is the table, since the hand has let go.
          - title: Draw the table's forces
            text: |
              The table pushes up with a normal force that balances the weight. It also rubs against the sliding, so friction points left.
          - title: Check against the motion
            text: |
              Those three forces leave a net force to the left, against the velocity. That is what slowing down needs, and it is what diagram R shows.
        takeaway: An object needs no forward force to keep moving forward.
      - id: partner-of-weight
        title: Pairing up the forces around a lamp
        skill: 2
        prompt: |
          A lamp hangs at rest from a cord fixed to the ceiling. Match each force to its third-law partner.
        match:
          - left: Earth pulls lamp down
            right: Lamp pulls Earth up
            why: Weight is a gravitational pull between the lamp and the Earth, so its partner acts on the Earth.
          - left: Lamp pulls cord down
            right: Cord pulls lamp up
            why: These are the two sides of the contact where the lamp is tied on.
          - left: Ceiling pulls cord up
            right: Cord pulls ceiling down
            why: These are the two sides of the contact at the top of the cord.
        steps:
          - title: Name the two objects in each force
            text: |
              There are three interactions here: Earth with lamp, lamp with cord, and cord with ceiling. A force and its partner belong to the same one.
          - title: Swap the names and reverse the direction
            text: |
              "Earth pulls lamp down" becomes "lamp pulls Earth up". In the same way, the cord pulls the lamp up and pulls the ceiling down.
          - title: Rule out the pair that only balances
            text: |
              The lamp's weight and the cord's upward pull are also equal and opposite. But both act on the lamp, so they are not partners. Cut the cord, and one vanishes while the other remains.
        takeaway: Third-law partners involve the same two objects, and never act on the same one.
      - id: steady-hoist
        title: A crate on a cable
        skill: 1
        variants:
          - {motion: rising at a constant speed, key: equal, change: is not changing, net: is zero, result: exactly matches the weight}
          - {motion: rising and slowing down, key: less, change: points up and is shrinking, net: points down, result: 'is less than the weight, though not zero, since the cable is taut'}
          - {motion: descending and slowing down, key: more, change: points down and is shrinking, net: points up, result: is greater than the weight}
        prompt: |
          A crate hangs from a crane's taut vertical cable. The crate is @{motion}. Ignoring the air, what does its free-body diagram show?
        choice:
          pick: key
          options:
            - id: equal
              text: Weight, and an equal tension
              why: Balanced forces would keep the velocity constant, but this crate is slowing down.
            - id: more
              text: Weight, and a larger tension
              why: That takes upward motion to need an upward net force. With the larger tension, a rising crate would speed up.
            - id: less
              text: Weight, and a smaller tension
              why: A downward net force fits a crate that slows while rising or speeds up while descending. This one does neither.
            - id: extra
              text: Weight, tension and a force of motion
              why: Only the Earth and the cable act on the crate. Nothing is there to exert a third force.
        steps:
          - title: Find everything that acts on the crate
            text: |
              The Earth pulls down and the cable pulls up. Nothing else touches the crate, so the diagram has two arrows.
          - title: Ask how the velocity is changing
            text: |
              The net force follows the change in velocity, not the velocity itself. Here the velocity @{change}, so the net force @{net}.
          - title: Size the two arrows
            text: |
              The net force is the upward tension less the downward weight. So the tension @{result}.
        takeaway: Size the arrows by how the velocity changes, not by which way the object moves.
      - id: truck-bed-box
        title: What speeds up a box on a truck
        skill: 1
        kind: chain
        prompt: |
          A box sits in the middle of a flatbed truck, touching only the level bed. The truck speeds up, and the box moves with it without slipping. Seen from the road, and ignoring the air, which horizontal forces act on the box?
        choice:
          right: Only friction, pointing forward
          wrong:
            - text: Only friction, pointing backward
              why: Friction opposes slipping, not motion. The box would slip toward the back of the bed, so friction points forward.
            - text: The engine's push and backward friction
              why: The engine does not touch the box. Its effect reaches the box only through friction from the bed.
            - text: None, as the box does not slip
              why: The box is speeding up along with the truck, and that takes a net forward force.
        steps:
          - title: Work out what the box's motion requires
            text: |
              Seen from the road, the box gains forward speed. The net force on it must point forward.
          - title: Look for something that can supply it
            text: |
              Weight and the normal force are vertical. The only horizontal force that the bed can exert is friction.
          - title: Check the direction by imagining ice
            text: |
              On an icy bed, the truck would pull ahead and the box would slip off the back. Friction resists that slipping, so it pushes the box forward.
        takeaway: Friction opposes slipping between surfaces, so it can be the very force that speeds something up.
      - id: skaters-push
        title: One skater pushes another
        skill: 2
        kind: chain
        variants:
          - {M: 75, m: 30, a: 2}
          - {M: 80, m: 40, a: 2.4}
          - {M: 60, m: 25, a: 1.2}
        let:
          F: m * a
        prompt: |
          An adult of mass @{M} kg and a child of mass @{m} kg stand on frictionless ice. The adult pushes the child, who keeps her arms at her sides and accelerates at @{a} m/s². What is the size of the adult's acceleration during the push?
        choice:
          show: '@{fix(it, 2)} m/s²'
          right: {value: F / M}
          wrong:
            - value: '0'
              why: The child need not try to push. Her body presses on the adult's hands exactly as hard as they press on her.
            - value: a
              why: The third law makes the forces equal, not the accelerations. The adult has more mass.
            - value: a * M / m
              why: That turns the mass ratio upside down. The same force gives the heavier person less acceleration.
        verify: near(integrate(p(t) = M * answer, 0, 0.5), integrate(q(t) = m * a, 0, 0.5))
        steps:
          - title: Find the force on the child
            text: |
              The push is the only horizontal force on her, so it equals her mass times her acceleration.
              $$F = (@{m})(@{a}) = @{F}\ \text{N}$$
          - title: Find that force's partner
            text: |
              The adult pushes the child with @{F} N, so the child pushes the adult with @{F} N the other way, whether or not she means to.
          - title: Apply it to the adult's mass
            text: |
              On ice there is no friction to hold the adult in place.
              $$a = \frac{@{F}\ \text{N}}{@{M}\ \text{kg}} = @{fix(F / M, 2)}\ \text{m/s}^2$$
        takeaway: Two objects push on each other equally hard, and the lighter one accelerates more.
      - id: press-on-counter
        title: Leaning on a shelf while on a scale
        skill: 2
        kind: chain
        variants:
          - {W: 650, F: 80, way: down on the top, back: up, s: 1}
          - {W: 720, F: 60, way: up on the underside, back: down, s: -1}
          - {W: 540, F: 110, way: up on the underside, back: down, s: -1}
        let:
          N: W - s * F
        prompt: |
          A man who weighs @{W} N stands still on a bathroom scale. With one hand he pushes straight @{way} of a shelf fixed to the wall, with a force of @{F} N. What does the scale read?
        number:
          answer: N
          unit: N
          slips:
            - value: W + s * F
              why: That puts his own push on his diagram. It acts on the shelf, and the force on him points the other way.
            - value: W
              why: His weight has not changed, but a scale reads the contact force at his feet, and the shelf changes that.
        verify: near(sum([answer, s * F]), W)
        steps:
          - title: Turn his push into a force on him
            text: |
              His push acts on the shelf, so it is not on his diagram. Its partner is: the shelf pushes him @{back} with @{F} N.
          - title: Balance the forces on the man
            text: |
              He is at rest, so the scale's upward force $N$, the shelf's push and his weight add to zero.
              $$N @{signed(s * F)} - @{W} = 0$$
              $$N = @{W} @{signed(-s * F)} = @{N}\ \text{N}$$
          - title: Link that force to the reading
            text: |
              A scale shows how hard it is pressed. By the third law again, his feet press down on it with the same @{N} N.
        takeaway: A force that an object exerts enters its own diagram only as the reversed partner.
  - id: second-law-and-friction
    title: The Second Law and Friction
    cards:
      - title: Net force sets acceleration
        text: |
          **Newton's second law** links the sum of all the forces on an object to its acceleration:
          $$F_\text{net} = ma$$
          One newton gives 1 kg an acceleration of 1 m/s². Apply the law to each direction separately, with signs.

          A rope lifts a 5 kg bucket with 59 N. The weight is $5 \times 9.8 = 49$ N, so
          $$a = \frac{59 - 49}{5} = 2\ \text{m/s}^2$$
          upward. The bucket could be rising and speeding up, or sinking and slowing down.
      - title: Two kinds of friction
        text: |
          **Static friction** acts while surfaces are not slipping. It is only as large as it needs to be, up to a limit:
          $$f_s \le \mu_s N$$
          Once they slip, **kinetic friction** takes over, with a fixed size:
          $$f_k = \mu_k N$$
          The coefficients $\mu_s$ and $\mu_k$ depend on the materials. Find the normal force $N$ by balancing the vertical forces. On level ground it equals $mg$ only if nothing else pushes up or down.
      - title: Test whether it slips
        text: |
          A box presses on the floor with 100 N, and has $\mu_s = 0.5$ and $\mu_k = 0.3$. The static limit is $0.5 \times 100 = 50$ N.

          Push sideways with 20 N, and friction answers with just 20 N, so the box stays put. Push with 60 N and the box breaks free. Friction then drops to $0.3 \times 100 = 30$ N.
        figures:
          - alt: Friction equals the push up to 50 N, then drops to a constant 30 N.
            plot: |
              x 0..80 "push (N)" step=20
              y 0..60 "friction (N)" step=20
              axes height=120
              line 0,0 50,50 blue
              line 50,50 50,30 dashed gray
              line 50,30 80,30 orange
              text 20,34 "static"
              text 66,38 "kinetic"
    problems:
      - id: model-rocket
        title: A model rocket at liftoff
        skill: 3
        variants:
          - {m: 0.5, F: 12}
          - {m: 0.2, F: 6}
          - {m: 0.8, F: 28}
        let:
          W: m * 9.8
        prompt: |
          The motor of a @{m} kg model rocket pushes it straight up with @{F} N. What is the rocket's acceleration just after it leaves the pad? Use $g = 9.8\ \text{m/s}^2$ and ignore air resistance.
        number:
          answer: (F - W) / m
          decimals: 1
          unit: m/s²
          slips:
            - value: F / m
              why: That uses the thrust alone. The second law needs the net force, and the weight pulls the other way.
            - value: (F + W) / m
              why: That adds the weight to the thrust, though they point in opposite directions.
        verify: near(m * (answer + 9.8), F)
        steps:
          - title: Find the force that the question does not list
            text: |
              Besides the thrust, the rocket feels its own weight.
              $$W = (@{m})(9.8) = @{W}\ \text{N}$$
          - title: Add the forces with their signs
            text: |
              With up as positive, the weight counts against the thrust.
              $$F_\text{net} = @{F} - @{W} = @{F - W}\ \text{N}$$
          - title: Divide by the mass
            text: |
              Only the thrust left over after supporting the rocket accelerates it.
              $$a = \frac{@{F - W}\ \text{N}}{@{m}\ \text{kg}} = @{fix((F - W) / m, 1)}\ \text{m/s}^2$$
        takeaway: Mass times acceleration equals the net force, and in vertical motion that includes the weight.
      - id: elevator-scale
        title: The floor's push in a slowing elevator
        skill: 3
        variants:
          - {m: 60, a: 1.5, way: down, acc: up, s: 1}
          - {m: 70, a: 1.2, way: up, acc: down, s: -1}
          - {m: 55, a: 2, way: down, acc: up, s: 1}
        let:
          N: m * (9.8 + s * a)
        prompt: |
          A @{m} kg passenger stands in an elevator that is moving @{way} and slowing at @{a} m/s². How hard does the floor push on her? Use $g = 9.8\ \text{m/s}^2$.
        choice:
          show: '@{fix(it, 0)} N'
          right: {value: N}
          wrong:
            - value: m * (9.8 - s * a)
              why: That points the acceleration @{way}, with the motion. The elevator is slowing, so it points @{acc}.
            - value: m * 9.8
              why: The floor matches her weight only while her velocity is constant.
            - value: m * a
              why: That is the size of the net force, which is the difference between the floor's push and her weight.
        verify: near(ode(f(t, v) = answer / m - 9.8, 0, -3 * s, 1), -s * (3 - a))
        steps:
          - title: Find the direction of the acceleration
            text: |
              Slowing means accelerating against the motion. She is moving @{way}, so with up as positive, $a = @{s * a}\ \text{m/s}^2$.
          - title: Write the second law for the passenger
            text: |
              The floor pushes up with $N$, and her weight pulls down.
              $$N - mg = ma$$
          - title: Solve for the floor's push
            text: |
              Add $mg$ to both sides to get $N = m(g + a)$.
              $$N = @{m}(9.8 @{signed(s * a)}) = @{N}\ \text{N}$$
              That is @{s > 0 ? "more" : "less"} than her weight of @{m * 9.8} N, so she feels @{s > 0 ? "heavier" : "lighter"} than usual.
        takeaway: You feel heavy when your acceleration points up, whichever way you are moving.
      - id: does-it-budge
        title: Friction on a pushed chest
        skill: 4
        variants:
          - {m: 40, us: 0.5, uk: 0.3, F: 150}
          - {m: 25, us: 0.6, uk: 0.4, F: 170}
          - {m: 50, us: 0.4, uk: 0.3, F: 120}
        let:
          N: m * 9.8
          slides: F > us * N
          f: 'slides ? uk * N : F'
        prompt: |
          A @{m} kg chest is at rest on a level floor, with $\mu_s = @{us}$ and $\mu_k = @{uk}$. You then push it horizontally with a steady @{F} N. How large is the friction force a moment later? Use $g = 9.8\ \text{m/s}^2$.
        choice:
          show: '@{fix(it, 0)} N'
          right: {value: f}
          wrong:
            - value: us * N
              why: That is the most that static friction can give. It is reached only when the chest is on the verge of slipping.
            - value: 'slides ? F : uk * N'
              why: '@{slides ? "Friction matches the push only while the chest stays put, and this push breaks it free." : "That is kinetic friction, but this push is too weak to start the chest sliding."}'
            - value: N
              why: That is the normal force, which is vertical. Friction acts along the floor.
        verify: 'F / (m * 9.8) <= us ? near(answer, F) : near(answer / (m * 9.8), uk)'
        steps:
          - title: Find the most that static friction can hold
            text: |
              The push is horizontal, so the normal force equals the weight, $(@{m})(9.8) = @{N}$ N.
              $$\mu_s N = (@{us})(@{N}) = @{us * N}\ \text{N}$$
          - title: Compare the push with that limit
            text: |
              The push of @{F} N is @{slides ? "above" : "below"} @{us * N} N, so the chest @{slides ? "starts to slide" : "stays at rest"}.
          - title: Use the kind of friction that applies
            text: |
              Kinetic friction, $\mu_k N = (@{uk})(@{N}) = @{uk * N}$ N, acts only during sliding. @{slides ? "This chest is sliding, so friction takes that value and no longer matches the push." : "This chest is at rest, so static friction acts, and it just balances the push."}
              $$f = @{f}\ \text{N}$$
        takeaway: Test the push against the static limit before choosing a friction formula.
      - id: skid-coefficient
        title: Friction from the length of a slide
        skill: 4
        kind: chain
        variants:
          - {v: 4, d: 3.2}
          - {v: 3, d: 2.5}
          - {v: 5, d: 3.6}
        let:
          a: v^2 / (2 * d)
        prompt: |
          A wooden disk is released at @{v} m/s on a level deck and slides @{d} m before it stops. What is the coefficient of kinetic friction? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: a / 9.8
          decimals: 2
          slips:
            - value: a
              why: That is the deceleration in m/s². The coefficient is that divided by $g$.
            - value: 2 * a / 9.8
              why: That drops the 2 from $v^2 = 2ad$, which doubles the deceleration.
        verify: near(integrate(speed(t) = v - answer * 9.8 * t, 0, v / (answer * 9.8)), d)
        steps:
          - title: Get the deceleration from the slide
            text: |
              Constant friction slows the disk steadily to rest, so the size of its acceleration obeys $v_0^2 = 2ad$.
              $$a = \frac{@{v}^2}{2(@{d})} \approx @{fix(a, 2)}\ \text{m/s}^2$$
          - title: Link it to the friction
            text: |
              Friction is the only horizontal force, and $N = mg$ on a level deck.
              $$\mu_k mg = ma$$
          - title: Solve for the coefficient
            text: |
              The mass cancels, which is why it was not needed.
              $$\mu_k = \frac{a}{g} = \frac{@{fix(a, 2)}}{9.8} \approx @{fix(a / 9.8, 2)}$$
        takeaway: An object sliding freely on level ground slows at $\mu_k g$, whatever its mass.
      - id: angled-pull
        title: Dragging a crate with a slanted rope
        skill: 4
        kind: chain
        variants:
          - {m: 20, F: 100, q: 30, u: 0.3}
          - {m: 15, F: 90, q: 40, u: 0.4}
          - {m: 30, F: 120, q: 25, u: 0.25}
        let:
          Fx: F * cosd(q)
          Fy: F * sind(q)
          N: m * 9.8 - Fy
          a: (Fx - u * N) / m
        prompt: |
          A @{m} kg crate slides forward over a level floor, pulled with @{F} N by a rope at @{q}° above the horizontal. The coefficient of kinetic friction is @{u}. What is the crate's acceleration? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A rope pulls a @{m} kg crate with @{F} N at @{q}° above the horizontal.
            diagram: |
              height 130
              ground -2,0 6,0
              block 0,0 2.2 1.5 "@{m} kg" resting
              point A 1.1,0.75 hidden
              line A A+3.4,0 dashed gray
              arrow A A+3.6<@{q} "@{F} N" blue
              angle A+3,0 A A+3<@{q} "@{q}°"
        number:
          answer: a
          decimals: 2
          unit: m/s²
          slips:
            - value: (Fx - u * m * 9.8) / m
              why: That takes the normal force as $mg$. The rope carries part of the weight, which reduces the friction.
            - value: (F - u * m * 9.8) / m
              why: That treats the rope as horizontal. Its angle changes both the forward pull and the normal force.
            - value: Fx / m
              why: That leaves out friction, which acts against the forward pull.
        verify: near(answer, (inv([[m, u], [0, 1]]) * [F * cosd(q), m * 9.8 - F * sind(q)])[1])
        steps:
          - title: Split the rope's pull
            text: |
              Part of it drags the crate forward, and part of it lifts.
              $$\begin{aligned} F_x &= @{F}\cos @{q}^\circ \approx @{fix(Fx, 2)}\ \text{N} \\ F_y &= @{F}\sin @{q}^\circ \approx @{fix(Fy, 2)}\ \text{N} \end{aligned}$$
          - title: Balance the vertical forces
            text: |
              The floor supports only what the rope leaves of the weight, $(@{m})(9.8) = @{m * 9.8}$ N.
              $$N = @{m * 9.8} - @{fix(Fy, 2)} = @{fix(N, 2)}\ \text{N}$$
          - title: Find the friction
            text: |
              The crate is sliding, so $f = \mu_k N$.
              $$f = (@{u})(@{fix(N, 2)}) \approx @{fix(u * N, 2)}\ \text{N}$$
          - title: Apply the second law along the floor
            text: |
              The forward pull less the friction is the net force.
              $$a = \frac{@{fix(Fx, 2)} - @{fix(u * N, 2)}}{@{m}} \approx @{fix(a, 2)}\ \text{m/s}^2$$
        takeaway: A slanted force changes the normal force, and so it changes the friction too.
  - id: slopes-and-ropes
    title: Slopes and Ropes
    cards:
      - title: Tilt the axes on a slope
        text: |
          On a slope at angle $\theta$ to the horizontal, take axes along the surface and at right angles to it. The weight splits into $mg\sin\theta$ down the slope and $mg\cos\theta$ into it.

          The block does not accelerate into the surface, so $N = mg\cos\theta$. Kinetic friction is then $\mu_k mg\cos\theta$, directed against the sliding.

          On a frictionless 10° slope, only the downhill part of the weight is left over, so $a = 9.8\sin 10^\circ \approx 1.7\ \text{m/s}^2$.
        figures:
          - alt: A block on a slope has a normal force out of the surface. Its weight is split into mg sin θ down the slope and mg cos θ into it.
            diagram: |
              height 170
              polygon 0,0 9*cos(30deg),0 9<30 gray
              angle 6,0 0,0 7<30 "θ"
              block 6<30 1.4 1 angle=30 resting name=G
              arrow G angle=120 length=2.4 "N" green
              arrow G angle=-60 length=2.4 "mg cos θ" orange tip below
              arrow G angle=210 length=1.7 "mg sin θ" orange tip above-left
      - title: Joined objects move together
        text: |
          Objects joined by a taut rope share one size of acceleration. A light rope has the same tension at both ends, even over a light, frictionless pulley.

          First treat everything as **one system**. Tension is internal and drops out:
          $$a = \frac{\text{net driving force}}{\text{total mass}}$$
          Then apply the second law to **one object** alone to find the tension.
      - title: Lifting two buckets
        text: |
          A 2 kg bucket hangs by a cord below a 3 kg bucket, and you lift the top one with 54 N. Together they weigh 49 N, so
          $$a = \frac{54 - 49}{5} = 1\ \text{m/s}^2$$
          The lower bucket feels only the cord and its own weight of 19.6 N. It needs a net 2 N upward, so the cord's tension is $19.6 + 2 = 21.6$ N. Tension equals a hanging weight only when there is no acceleration.
    problems:
      - id: icy-slope
        title: A sled on an icy hill
        skill: 5
        variants:
          - {m: 12, q: 20}
          - {m: 30, q: 25}
          - {m: 25, q: 35}
        let:
          a: 9.8 * sind(q)
        prompt: |
          A @{m} kg sled slides down a frictionless hill that slopes at @{q}° to the horizontal. What is the size of its acceleration? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A sled is on a slope of @{q}°.
            diagram: |
              height 130
              polygon 0,0 @{8 * cosd(q)},0 8<@{q} gray
              angle 6,0 0,0 8<@{q} "@{q}°"
              block 5.5<@{q} 1.6 0.7 angle=@{q} resting
        number:
          answer: a
          decimals: 2
          unit: m/s²
          slips:
            - value: 9.8 * cosd(q)
              why: Cosine gives the part of gravity that presses into the hill, and the normal force cancels that part.
            - value: m * a
              why: That is the downhill force in newtons. It still has to be divided by the mass.
        verify: 'contact = polar(answer, 180 + q) + 9.8i; near(arg(contact) * 180 / pi, 90 + q)'
        steps:
          - title: Find which force acts along the slope
            text: |
              The normal force is at right angles to the hill, and there is no friction. That leaves the downhill part of the weight, $mg\sin\theta$.
          - title: Apply the second law down the hill
            text: |
              In $mg\sin\theta = ma$, the mass cancels.
              $$a = 9.8\sin @{q}^\circ \approx @{fix(a, 2)}\ \text{m/s}^2$$
          - title: Test the formula at the extremes
            text: |
              Sine gives no acceleration on flat ground, and the full $g$ beside a vertical wall. Cosine would get both of those backward.
        takeaway: On a frictionless slope, everything accelerates at $g\sin\theta$, whatever its mass.
      - id: towed-carts
        title: The cord between two blocks
        skill: 6
        kind: chain
        variants:
          - {A: 2, B: 6, F: 24}
          - {A: 7, B: 3, F: 20}
          - {A: 4, B: 5, F: 36}
        let:
          a: F / (A + B)
        prompt: |
          Two blocks on a frictionless floor are joined by a light cord. A horizontal force of @{F} N pulls the @{B} kg block, and the @{A} kg block trails behind. What is the tension in the cord?
        figures:
          - alt: A @{A} kg block is tied behind a @{B} kg block, which is pulled to the right with @{F} N.
            diagram: |
              ground -1.5,0 8.5,0
              block 0,0 1.8 1.2 "@{A} kg" resting
              block 4,0 1.8 1.2 "@{B} kg" resting
              line 0.9,0.6 3.1,0.6
              arrow 4.9,0.6 7.6,0.6 "@{F} N" orange mid above
        number:
          answer: A * a
          unit: N
          slips:
            - value: F
              why: If the cord pulled back with the full @{F} N, the front block would have no net force and could not accelerate.
            - value: B * a
              why: That is the net force on the front block. The cord's job is to accelerate the trailing one.
        verify: near((F - answer) / B, answer / A)
        steps:
          - title: Treat both blocks as one object
            text: |
              The cord makes them accelerate together, and its pulls on the two blocks cancel within the system.
              $$a = \frac{@{F}}{@{A} + @{B}} = @{a}\ \text{m/s}^2$$
          - title: Isolate the trailing block
            text: |
              The tension is the only horizontal force on it.
              $$T = (@{A})(@{a}) = @{A * a}\ \text{N}$$
          - title: Check with the front block
            text: |
              Its net force is $@{F} - @{A * a} = @{B * a}$ N, which is just what @{B} kg needs to accelerate at @{a} m/s².
        takeaway: Without friction, a tow rope carries only the force needed to accelerate what is behind it.
      - id: rough-chute
        title: A parcel on a rough chute
        skill: 5
        kind: chain
        variants:
          - {q: 30, u: 0.25}
          - {q: 40, u: 0.35}
          - {q: 25, u: 0.3}
        let:
          down: 9.8 * sind(q)
          rub: u * 9.8 * cosd(q)
        prompt: |
          A parcel slides down a straight chute at @{q}° to the horizontal. The coefficient of kinetic friction is @{u}. What is its acceleration down the chute? Use $g = 9.8\ \text{m/s}^2$.
        number:
          answer: down - rub
          decimals: 2
          unit: m/s²
          slips:
            - value: down - u * 9.8
              why: That uses $N = mg$. On a slope the surface supports only $mg\cos\theta$.
            - value: down + rub
              why: That points friction down the chute. The parcel slides down, so friction acts up it.
        verify: 'contact = polar(answer, 180 + q) + 9.8i; near(tand(90 + q - arg(contact) * 180 / pi), u)'
        steps:
          - title: Balance the forces at right angles to the chute
            text: |
              The parcel stays on the surface, so $N = mg\cos\theta$. Friction is then $\mu_k mg\cos\theta$, pointing up the chute.
            figures:
              - alt: The parcel has its weight straight down, a normal force out of the chute and friction up the chute.
                diagram: |
                  height 160
                  polygon 0,0 @{8 * cosd(q)},0 8<@{q} gray
                  angle 6,0 0,0 8<@{q} "@{q}°"
                  block 5.5<@{q} 1.3 0.9 angle=@{q} resting name=G
                  arrow G angle=@{90 + q} length=1.6 "N" green
                  arrow G angle=-90 length=1.9 "mg" orange tip right
                  arrow G angle=@{q} length=1.3 "f" red
          - title: Write the second law along the chute
            text: |
              The downhill part of the weight drives the parcel, and friction resists.
              $$ma = mg\sin\theta - \mu_k mg\cos\theta$$
          - title: Cancel the mass and evaluate
            text: |
              Every term holds $m$. Gravity's share and friction's share, in m/s², are
              $$\begin{aligned} 9.8\sin @{q}^\circ &\approx @{fix(down, 3)} \\ (@{u})(9.8)\cos @{q}^\circ &\approx @{fix(rub, 3)} \end{aligned}$$
              $$a = @{fix(down, 3)} - @{fix(rub, 3)} \approx @{fix(down - rub, 2)}\ \text{m/s}^2$$
        takeaway: On a slope, sine gives the pull along the surface, and cosine sets the friction.
      - id: up-and-down-ramp
        title: Going up and coming down
        skill: 5
        kind: chain
        prompt: |
          A block slides freely on ramps that all have the same angle. The rough ramp has some friction, but the block still speeds up when sliding down it. Order these cases by the **size** of the block's acceleration, smallest first.
        order:
          - text: Sliding down the rough ramp
            why: Friction points uphill and cancels part of gravity's downhill pull.
          - text: Sliding up a frictionless ramp
            why: Gravity's downhill pull acts alone, and it is the same whichever way the block moves.
          - text: Sliding up the rough ramp
            why: Friction now points downhill too, so it adds to gravity's pull.
        steps:
          - title: Find the force that all the cases share
            text: |
              Gravity pulls down the slope with $mg\sin\theta$, whichever way the block slides. With no friction, the acceleration has size $g\sin\theta$.
          - title: Add friction for the slide down
            text: |
              Friction opposes the sliding, so it points uphill and subtracts.
              $$a = g\sin\theta - \mu_k g\cos\theta$$
          - title: Add friction for the slide up
            text: |
              The sliding is reversed, so friction points downhill. Both forces now slow the block, giving the largest acceleration.
              $$a = g\sin\theta + \mu_k g\cos\theta$$
        takeaway: Friction flips when the sliding reverses, but gravity does not.
      - id: two-hanging-masses
        title: Two masses over a pulley
        skill: 6
        kind: chain
        variants:
          - {m: 3, M: 5}
          - {m: 2, M: 5}
          - {m: 4, M: 6}
        let:
          a: (M - m) * 9.8 / (M + m)
          T: m * (9.8 + a)
        prompt: |
          Blocks of @{m} kg and @{M} kg hang from the ends of a light rope over a light, frictionless pulley. What is the tension in the rope after they are released? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A rope passes over a pulley, with @{m} kg hanging on the left and @{M} kg on the right.
            diagram: |
              height 180
              ground -2,6 2,6 above
              line 0,6 0,4.6
              pulley 0,4.6 1
              line -1,4.6 -1,2.5
              line 1,4.6 1,1.8
              block -1,2 1.5 1 "@{m} kg"
              block 1,1.2 1.5 1.2 "@{M} kg"
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: T}
          wrong:
            - value: M * 9.8
              why: That equals the heavier block's weight, which would leave it with no net force to start it falling.
            - value: (M + m) * 9.8 / 2
              why: Averaging the weights gives both blocks the same net force. They share an acceleration, so the heavier one needs more.
            - value: (M - m) * 9.8
              why: That difference in weights is the net force on the whole system, not the pull of the rope.
        verify: near(answer / m - 9.8, 9.8 - answer / M)
        steps:
          - title: Find what drives the whole system
            text: |
              The two weights pull the rope opposite ways, so their difference accelerates the total mass.
              $$a = \frac{(@{M} - @{m})(9.8)}{@{M} + @{m}} = @{a}\ \text{m/s}^2$$
          - title: Isolate the lighter block
            text: |
              It accelerates upward, so $T - mg = ma$, and $T = m(g + a)$.
              $$T = @{m}(9.8 + @{a}) \approx @{fix(T, 1)}\ \text{N}$$
          - title: Check with the heavier block
            text: |
              It accelerates downward, so its weight must exceed the tension by $Ma$.
              $$T = @{M}(9.8 - @{a}) \approx @{fix(T, 1)}\ \text{N}$$
        takeaway: Over a pulley, the tension lies between the two hanging weights.
      - id: table-and-pulley
        title: A block dragged by a hanging weight
        skill: 6
        kind: chain
        variants:
          - {M: 4, m: 3, u: 0.25}
          - {M: 5, m: 2, u: 0.2}
          - {M: 6, m: 4, u: 0.3}
        let:
          f: u * M * 9.8
          a: (m * 9.8 - f) / (M + m)
          T: m * (9.8 - a)
        prompt: |
          A @{M} kg block slides along a level table, pulled by a light cord that runs over a light, frictionless pulley to a falling @{m} kg weight. The coefficient of kinetic friction on the table is @{u}. What is the tension in the cord? Use $g = 9.8\ \text{m/s}^2$.
        figures:
          - alt: A @{M} kg block on a table is tied by a horizontal cord, over a pulley at the edge, to a hanging @{m} kg weight.
            diagram: |
              height 160
              ground 0,0 6,0
              line 6,0 6,-3.2 gray
              line 6,0 6.6,0.15 thick gray
              block 2.5,0 1.8 1.2 "@{M} kg" resting
              pulley 6.6,0.15 0.45
              line 3.4,0.6 6.6,0.6
              line 7.05,0.15 7.05,-1.6
              block 7.05,-2.1 1.4 1 "@{m} kg"
        number:
          answer: T
          decimals: 1
          unit: N
          slips:
            - value: m * 9.8
              why: That is the hanging weight. It accelerates downward, so the cord must pull with less than that.
            - value: M * m * 9.8 / (M + m)
              why: That is the tension on a frictionless table. Friction holds the block back and tightens the cord.
            - value: M * a
              why: That is the net force on the block. The cord must supply that and overcome the friction as well.
        verify: near(answer / M - u * 9.8, 9.8 - answer / m)
        steps:
          - title: Find the outside forces along the cord
            text: |
              The hanging weight drives the motion, and friction on the block resists it.
              $$\begin{aligned} W &= (@{m})(9.8) = @{m * 9.8}\ \text{N} \\ f &= (@{u})(@{M})(9.8) = @{f}\ \text{N} \end{aligned}$$
          - title: Find the shared acceleration
            text: |
              What is left of the driving force has to accelerate both masses.
              $$a = \frac{@{m * 9.8} - @{f}}{@{M} + @{m}} = @{a}\ \text{m/s}^2$$
          - title: Isolate the block on the table
            text: |
              For the block, $T - f = Ma$, so $T = f + Ma$.
              $$T = @{f} + (@{M})(@{a}) \approx @{fix(T, 1)}\ \text{N}$$
              This is less than the @{m * 9.8} N weight, as it must be for the weight to speed up downward.
        takeaway: Use the whole system to get the acceleration, and one object to get the tension.
