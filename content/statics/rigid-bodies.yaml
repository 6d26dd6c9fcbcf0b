skills:
  - Work out the reactions that a support can provide
  - Draw a complete and correct free-body diagram
  - Calculate the reactions at pins, rollers and fixed supports
  - Use two-force and three-force members to find force directions
  - Tell determinate, indeterminate and improper supports apart
  - Find a support reaction in three dimensions
lessons:
  - id: supports-and-free-bodies
    title: Supports and Free Bodies
    cards:
      - title: One reaction for each blocked motion
        text: |
          A support exerts a force in each direction in which it stops sliding, and a couple if it stops turning.

          - A **roller** or smooth surface pushes at right angles to the surface.
          - A **cable** pulls along its own line.
          - A **pin** stops all sliding, so it gives two force components.
          - A **fixed** support stops turning too, so it adds a couple.

          Where a corner touches a smooth, straight edge, the force is perpendicular to that **edge**, whichever body it belongs to.
        figures:
          - alt: Three short beams end at a roller, a pin and a fixed support.
            diagram: |
              beam 0,0 2,0
              roller 0.4,0
              text 1,0.9 "Roller"
              beam 3.5,0 5.5,0
              pin 3.9,0
              text 4.5,0.9 "Pin"
              beam 7.2,0 9.2,0
              fixed 7.2,0
              text 8.3,0.9 "Fixed"
      - title: Cut the body free
        text: |
          A **free-body diagram** shows one chosen body, with each thing that touched it replaced by the force that it exerts **on** the body. Add the weight, at the center of gravity. Leave out forces between parts of the body, since they cancel in pairs.

          At rest, the forces add to zero, and so do their moments about any point.
          $$\sum \mathbf{F} = \mathbf{0} \qquad \sum M = 0$$
          For this light beam, moments about the pin give $4B = 8(1)$. The roller carries 2 kN, and the pin the other 6 kN.
        figures:
          - alt: A free 4 m beam has the pin forces A x and A y at its left end, 8 kN downward 1 m from there, and the roller force B at its right end.
            diagram: |
              beam 0,0 8,0
              arrow -1.5,0 -0.1,0 "A_x" green tail
              arrow 0,-1.6 0,-0.1 "A_y" green tail
              arrow 8,-1.6 8,-0.1 "B" green tail
              arrow 2,1.6 2,0.1 "8 kN" orange tail
              dim 0,0 2,0 "1 m" below
              dim 2,0 8,0 "3 m" below
    problems:
      - id: four-real-supports
        title: Four everyday supports
        skill: 1
        kind: recall
        prompt: |
          Each body is loaded in one vertical plane. Match each connection to the reactions that it can exert on the body.
        match:
          - left: A signpost set in concrete
            right: Two force components and a couple
            why: The concrete stops the post from sliding either way and from turning.
          - left: A boom on a smooth hinge
            right: Two force components, no couple
            why: The hinge holds the end in place, but lets the boom swing.
          - left: A girder resting on a roller
            right: One push, normal to the surface
            why: The girder can roll along the surface, turn or lift off, but it cannot sink in.
          - left: A platform tied to a chain
            right: One pull, along a known line
            why: A chain resists only being made longer, and goes slack if it is pushed.
        steps:
          - title: Imagine trying to turn each body at its support
            text: |
              Only the concrete prevents that, so only the post has a couple among its reactions.
          - title: Imagine trying to slide each body
            text: |
              The concrete and the hinge block both directions, which takes two force components. The roller and the chain each block just one.
          - title: Separate the two single forces
            text: |
              The roller stops motion toward its surface, so it pushes. The chain stops motion away from its anchor, so it pulls.
        takeaway: To list a support's reactions, list the motions that it prevents.
      - id: welded-sleeve
        title: An arm welded to a sliding sleeve
        skill: 1
        prompt: |
          A level arm is **welded** to a long, close-fitting sleeve at A. The sleeve slides without friction on a fixed vertical rod. For loads in the plane of the figure, which reactions can the rod exert at A?
        figures:
          - alt: A sleeve surrounds a vertical rod. A level arm is welded to the sleeve at A and rests on a roller at B, with a load P between them.
            diagram: |
              line 0,-1.8 0,1.8 thick gray
              rect -0.3,-0.8 0.3,0.8 fill blue
              beam 0.3,0 7,0
              roller 7,0 "B"
              arrow 3,1.6 4,0.1 "P" orange tail
              text -0.4,0 "A" left
              height 130
        choice:
          right: A horizontal force and a couple
          wrong:
            - text: A horizontal force and nothing else
              why: That would be so if the arm were pinned to the sleeve. The weld and the close fit also stop it from turning.
            - text: A horizontal and a vertical force
              why: Those are a pin's reactions. A smooth rod cannot push along its own length.
            - text: A vertical force and a couple
              why: That puts the force along the direction of free sliding. A reaction acts along a motion that is blocked.
        steps:
          - title: Test the two ways that A could slide
            text: |
              The sleeve moves freely up and down, so there is no vertical force. The rod is in the way of any sideways motion, so there can be a horizontal one.
          - title: Test whether the arm could turn at A
            text: |
              Turning the arm would tilt the sleeve. The rod then presses on its top from one side and on its bottom from the other, and those forces make a couple.
          - title: See what follows for the arm
            text: |
              With no vertical force at A, the roller carries the whole vertical load. The couple at A balances the moment that results.
        takeaway: A support can resist turning even while it lets a body slide.
      - id: rod-over-a-corner
        title: A rod that leans over a ledge
        skill: 2
        prompt: |
          A heavy rod rests with its lower end on a **rough** floor. It leans to the right, across the **smooth** corner of a ledge. Which sketch is its free-body diagram?
        figures:
          - alt: A rod rises to the right from a floor, and passes over the top left corner of a ledge.
            diagram: |
              ground -1.5,0 6.5,0
              rect 3.277,0 6,2.294 fill gray
              beam -0.05,0.08 4.45,3.23
              height 100
          - alt: Each sketch shows the weight and an upward floor force. P adds a leftward force at the corner and a rightward one at the floor. Q adds a corner force perpendicular to the rod and nothing else. R adds a corner force perpendicular to the rod and a rightward force at the floor. S adds a vertical force at the corner and nothing else.
            diagram: |
              point A 0,5.6 hidden
              point B 7,5.6 hidden
              point C 0,0 hidden
              point D 7,0 hidden
              line A A+4.6<35 thick
              line B B+4.6<35 thick
              line C C+4.6<35 thick
              line D D+4.6<35 thick
              text A+0,2.4 "P"
              text B+0,2.4 "Q"
              text C+0,2.4 "R"
              text D+0,2.4 "S"
              arrow A+2.3<35 angle=270 length=1.6 orange
              arrow B+2.3<35 angle=270 length=1.6 orange
              arrow C+2.3<35 angle=270 length=1.6 orange
              arrow D+2.3<35 angle=270 length=1.6 orange
              arrow A+0,-1.3 A green
              arrow B+0,-1.3 B green
              arrow C+0,-1.3 C green
              arrow D+0,-1.3 D green
              arrow A+-1.4,0 A green
              arrow C+-1.4,0 C green
              arrow A+3.4<35 angle=180 length=1.7 green
              arrow B+3.4<35 angle=125 length=1.6 green
              arrow C+3.4<35 angle=125 length=1.6 green
              arrow D+3.4<35 angle=90 length=1.6 green
              height 240
        choice:
          right: Sketch R
          wrong:
            - text: Sketch P
              why: That treats the corner as a vertical wall. The surface that could slide there is the side of the rod.
            - text: Sketch Q
              why: That leaves out friction at the floor, so nothing balances the corner's push to the left.
            - text: Sketch S
              why: That treats the corner as a level surface. A vertical force has a part along the rod, which a smooth contact cannot give.
        steps:
          - title: Find the direction of sliding at the corner
            text: |
              The rod could slide along its own length there. A smooth contact does not resist that, so its force is perpendicular to the rod, up and to the left.
          - title: List what the floor can do
            text: |
              It pushes up, and because it is rough it can also push sideways.
          - title: Check the horizontal balance
            text: |
              The weight is vertical, so only friction toward the right can cancel the corner's leftward push. Sketch R has both forces.
        takeaway: A smooth corner pushes at right angles to the straight member that rests on it.
      - id: what-belongs-on-the-diagram
        title: A painter and a plank as one body
        skill: 2
        kind: chain
        prompt: |
          A painter stands on a plank that rests on two trestles. She pulls down on a rope that hangs from the ceiling. You draw **one** free-body diagram of the painter and plank together, and have drawn both weights and the trestles' upward forces. What else belongs on it?
        choice:
          right: An upward force from the rope
          wrong:
            - text: A downward force along the rope
              why: That is her force on the rope. The diagram shows forces on the chosen body, and the rope pulls back the other way.
            - text: The push of her feet on the plank
              why: That acts between two parts of the chosen body, and cancels with the plank's push on her feet.
            - text: Nothing, as her pull is internal
              why: The rope is not part of the chosen body, so its force crosses the boundary and is external.
        steps:
          - title: Draw a boundary around the chosen body
            text: |
              It encloses the painter and the plank. The contact at her feet is inside it, so that pair of forces is left out.
          - title: Find everything that crosses the boundary
            text: |
              Gravity and the two trestles are already drawn. The only other contact is the rope in her hands.
          - title: Give that force its direction
            text: |
              She pulls the rope down, so the rope pulls her up. The trestles therefore carry less than the two weights.
        takeaway: A free-body diagram shows only what the outside world does to the chosen body.
      - id: roller-on-a-slope
        title: A beam with a roller on a slope
        skill: 2
        kind: chain
        variants:
          - {P: 12, a: 4, L: 6, t: 30}
          - {P: 20, a: 3, L: 5, t: 40}
          - {P: 18, a: 2, L: 6, t: 25}
        let:
          V: P * a / L
        prompt: |
          A light, level beam is pinned at A. Its end B rests through a small roller on a surface that slopes at @{t}° to the horizontal. A vertical load of @{P} kN acts as shown. How large is the **horizontal** reaction at A?
        figures:
          - alt: A beam @{L} m long carries @{P} kN at @{a} m from pin A. End B rests on a surface that rises to the right at @{t}°.
            diagram: |
              point B 8,0 hidden
              point K B+0.3<@{t - 90} hidden
              point J K+1.9<@{180 + t} hidden
              beam 0,0 B
              pin 0,0 "A"
              circle B 0.3
              text 8.2,0.8 "B"
              ground J K+1.4<@{t}
              text K+0.9,-0.7 "@{t}°"
              arrow @{8 * a / L},2 @{8 * a / L},0.1 "@{P} kN" orange tail
              dim 0,0 @{8 * a / L},0 "@{a} m" below offset=56
              dim @{8 * a / L},0 B "@{L - a} m" below offset=56
        number:
          answer: V * tand(t)
          decimals: 2
          unit: kN
          slips:
            - value: '0'
              why: That draws the roller's force as vertical. It is perpendicular to the slope, so it also pushes along the beam.
            - value: V * sind(t)
              why: That takes @{V} kN as the roller's whole force, but it is only the vertical component.
            - value: V / tand(t)
              why: That puts the roller's force at @{t}° to the horizontal. The normal to the slope is @{t}° from the vertical.
        verify: R = inv([[1, 0, -sind(t)], [0, 1, cosd(t)], [0, L, 0]]) * [0, P, P * (L - a)]; near(answer, R[1])
        steps:
          - title: Draw the direction of the roller's force
            text: |
              It is normal to the slope, so it leans @{t}° from the vertical, toward A.
            figures:
              - alt: The free beam has two pin components at A, the load, and a force N at B that points up and to the left.
                diagram: |
                  point B 8,0 hidden
                  beam 0,0 B
                  arrow -1.5,0 -0.1,0 "A_x" green tail
                  arrow 0,-1.5 0,-0.1 "A_y" green tail
                  arrow B+1.8<@{t - 90} B "N" green tail
                  arrow @{8 * a / L},1.5 @{8 * a / L},0.1 "@{P} kN" orange tail
          - title: Take moments about the pin
            text: |
              The roller's horizontal part passes through A, so only its vertical part balances the load.
              $$N\cos @{t}^\circ = \frac{(@{P})(@{a})}{@{L}} = @{V}\ \text{kN}$$
          - title: Balance the horizontal forces
            text: |
              The pin must cancel $N\sin @{t}^\circ$, which is the vertical part times the tangent.
              $$A_x = @{V}\tan @{t}^\circ \approx @{fix(V * tand(t), 2)}\ \text{kN}$$
        takeaway: A roller on a slope causes horizontal reactions even when every load is vertical.
  - id: finding-reactions
    title: Finding Reactions
    cards:
      - title: Choose the moment center well
        text: |
          A body in a plane has three equations, so three unknown reactions can be found. Take moments about a point where unknown forces meet, and they drop out. Replace each distributed load with its resultant first. An applied couple enters only the moment equation.

          A 2 m cantilever carries 3 kN/m, which is 6 kN acting 1 m from the wall. The wall supplies 6 kN upward and a couple of 6 kN·m.

          A negative result means that a reaction points opposite to the way you drew it.
      - title: Two-force members
        text: |
          Suppose that a light member is loaded at only **two points**, with no couples. The two forces must be equal and opposite, and must lie along the **straight line through those points**. Otherwise they would form a couple and spin it.

          The member's shape makes no difference. Spotting such a link replaces two unknown pin components with one unknown force in a known direction.
        figures:
          - alt: A curved link is pulled at its two pins by opposite forces that lie along the dashed line between the pins.
            diagram: |
              curve 0,0 2.5,1.4 5,0 thick blue
              line 0,0 5,0 dashed gray
              arrow 0,0 -1.5,0 "F" orange
              arrow 5,0 6.5,0 "F" orange
              point 0,0 open
              point 5,0 open
      - title: Three-force members
        text: |
          If exactly **three** forces hold a body still, their lines are either all parallel or all pass through **one point**. To see why, take moments about the point where two of them cross. The third must have no moment there either.

          This gives the direction of a pin's force without any equations. If a weight's line and a cable's line cross 2 m to the right of a pin and 2 m above it, the pin's force lies at 45°.
    problems:
      - id: overhanging-beam-reaction
        title: A beam with an overhang
        skill: 3
        variants:
          - {w: 4, L: 6, c: 2, P: 15}
          - {w: 2, L: 4, c: 3, P: 12}
          - {w: 6, L: 5, c: 2, P: 10}
        let:
          R: w * L
          A: R / 2 - P * c / L
        prompt: |
          A light beam has a pin at A and a roller at B. It carries @{w} kN/m between them, and @{P} kN at the tip of its overhang. What is the vertical reaction at **A**? Take upward as positive.
        figures:
          - alt: Supports A and B are @{L} m apart, with @{w} kN/m between them. A load of @{P} kN acts down @{c} m beyond B.
            diagram: |
              beam 0,0 @{L + c},0
              pin 0,0 "A"
              roller @{L},0 "B"
              load 0,0 @{L},0 "@{w} kN/m"
              arrow @{L + c},1.4 @{L + c},0.1 "@{P} kN" red tail
              dim 0,0 @{L},0 "@{L} m" below offset=40
              dim @{L},0 @{L + c},0 "@{c} m" below offset=40
        number:
          answer: A
          unit: kN
          slips:
            - value: R / 2 + P * c / L
              why: That has the tip load pressing A down. It is on the far side of B, so it tends to lift A.
            - value: (R + P) / 2
              why: That shares the load equally, which needs its resultant to be midway between the supports.
            - value: R + P - A
              why: That is the reaction at B, which is what moments about A give.
        verify: near((w * L + P - answer) * L, integrate(f(s) = w * s, 0, L) + P * (L + c))
        steps:
          - title: Replace the distributed load
            text: |
              It totals $(@{w})(@{L}) = @{R}$ kN, and acts midway between the supports, @{L / 2} m from B.
          - title: Take moments about the other support
            text: |
              That removes the roller's force. An upward $A_y$ and the tip load both turn clockwise about B, against the distributed load.
              $$@{L}A_y + @{P}(@{c}) = @{R}(@{L / 2})$$
          - title: Solve and read the sign
            text: |
              The pin @{A > 0 ? "pushes up, but by less than it would with no overhang" : "must hold the beam down, or the tip load would tilt it about B"}.
              $$A_y = \frac{@{R * L / 2} - @{P * c}}{@{L}} = @{A}\ \text{kN}$$
        takeaway: A load on an overhang lightens the far support, and can even reverse its reaction.
      - id: cantilever-wall-moment
        title: The couple at a built-in end
        skill: 3
        kind: chain
        variants:
          - {w: 8, L: 3, C: 5}
          - {w: 6, L: 6, C: 14}
          - {w: 4, L: 4.5, C: 20}
        let:
          R: w * L / 2
          M: R * L / 3 - C
        prompt: |
          A light cantilever is built into a wall at A. Its load falls steadily from @{w} kN/m at the wall to zero at the free end, where a counterclockwise couple of @{C} kN·m acts. What couple does the **wall** exert on the beam?
        figures:
          - alt: A @{L} m cantilever is fixed at its left end A. A triangular load is @{w} kN/m at A and zero at the tip, where a counterclockwise couple of @{C} kN·m acts.
            diagram: |
              beam 0,0 7,0
              fixed 0,0 "A"
              load 0,0 7,0 ends=@{w},0 "@{w} kN/m" ""
              moment 7,0 "@{C} kN·m"
              dim 0,0 7,0 "@{L} m" below offset=36
        choice:
          show: '@{abs(it)} kN·m, @{it > 0 ? "counterclockwise" : "clockwise"}'
          right: {value: M}
          wrong:
            - value: 2 * R * L / 3 - C
              why: That puts the resultant two thirds of the way out. It lies nearer the tall end, which is at the wall.
            - value: R * L / 3 + C
              why: That adds the applied couple to the load's moment, but the two turn in opposite senses.
            - value: -M
              why: That is the net moment of the loads. The wall's couple must oppose it.
        verify: near(answer + C + integrate(f(s) = w * (1 - s / L) * (L - s), 0, L), L * integrate(g(s) = w * (1 - s / L), 0, L))
        steps:
          - title: Replace the triangular load
            text: |
              Its area is $\tfrac12(@{w})(@{L}) = @{R}$ kN. It acts a third of the way from its tall end, @{L / 3} m from the wall.
          - title: Sum the moments about the wall
            text: |
              Draw the wall's couple $M_A$ counterclockwise. The applied couple needs no lever arm.
              $$M_A - @{R}(@{L / 3}) + @{C} = 0$$
          - title: Solve and interpret the sign
            text: |
              The result is @{M > 0 ? "positive, so the couple is counterclockwise as drawn" : "negative, so the couple is really clockwise"}.
              $$M_A = @{R * L / 3} - @{C} = @{M}\ \text{kN}\cdot\text{m}$$
        takeaway: A fixed support's couple stays in the moment equation, even when you take moments about that support.
      - id: shelf-on-a-curved-strut
        title: A shelf on a curved strut
        skill: 4
        kind: chain
        variants:
          - {a: 0.4, h: 0.3, L: 0.6, P: 200}
          - {a: 0.6, h: 0.25, L: 0.9, P: 300}
          - {a: 0.3, h: 0.4, L: 0.6, P: 360}
        let:
          V: P * L / a
          d: norm([a, h])
        prompt: |
          A level shelf is pinned to a wall at A. A curved strut is pinned to the shelf at B and to the wall at C. Both parts are light, and a load of @{P} N acts at the shelf's end. What is the magnitude of the force on the pin at **C**?
        figures:
          - alt: B is @{a} m along the shelf from A, and the load is @{L - a} m beyond B. A curved strut joins B to C, which is @{h} m below A.
            diagram: |
              beam 0,0 @{10 * L},0
              curve 0,@{-10 * h} @{6.5 * a},@{-6.8 * h} @{10 * a},0 thick blue
              pin 0,0 "A" left
              pin 0,@{-10 * h} "C" left
              point @{10 * a},0 "B" below-right
              arrow @{10 * L},0 @{10 * L},-2 "@{P} N" orange
              dim 0,0 @{10 * a},0 "@{a} m" above offset=26
              dim @{10 * a},0 @{10 * L},0 "@{L - a} m" above offset=26
              dim 0,@{-10 * h} 0,0 "@{h} m" left offset=40
        number:
          answer: V * d / h
          decimals: 0
          unit: N
          slips:
            - value: V
              why: That is only the vertical component. The strut's force lies along the slanted line from C to B.
            - value: V * a / h
              why: That is only the horizontal component of the strut's force.
            - value: P * d / h
              why: That has the strut lifting just the load. The pin at A pulls the shelf down, so the strut lifts more.
        verify: near(cross([0, -h, 0], answer * [a, h, 0] / norm([a, h]))[3], P * L)
        steps:
          - title: Count the places where the strut is loaded
            text: |
              It is loaded only at B and C, so its force acts along the straight line CB, despite the curve. That line has the length
              $$\sqrt{@{a}^2 + @{h}^2} = @{d}\ \text{m}$$
          - title: Take moments about A for the shelf
            text: |
              At B, only the vertical part of the strut's force has a lever arm.
              $$F_y = \frac{(@{P})(@{L})}{@{a}} = @{V}\ \text{N}$$
          - title: Recover the whole force from its direction
            text: |
              The line CB rises @{h} m in @{d} m, and the strut carries the same force to both pins.
              $$F = @{V} \times \frac{@{d}}{@{h}} = @{V * d / h}\ \text{N}$$
        takeaway: A two-force member pushes or pulls along the line between its pins, whatever its shape.
      - id: direction-of-a-hinge-force
        title: The direction of a hinge's force
        skill: 4
        variants:
          - {t: 50, L: 4, g: 2}
          - {t: 35, L: 5, g: 2}
          - {t: 40, L: 3, g: 2}
        let:
          X: g * cosd(t)
          Y: L * sind(t)
        prompt: |
          A pole @{L} m long is pinned to the floor at A. It leans at @{t}° to the floor, with its top B against a smooth vertical wall. Its center of gravity G is @{g} m along it from A. What angle does the pin's force make with the **horizontal**?
        figures:
          - alt: A pole rises to the right at @{t}° from pin A to a wall at B. G is marked on it.
            diagram: |
              ground @{5 * cosd(t)},0 @{5 * cosd(t)},@{5 * sind(t) + 0.6} right
              line 0,0 @{5 * cosd(t)},0 dashed gray
              beam 0,0 5<@{t}
              pin 0,0 "A"
              point @{5 * g / L}<@{t} "G" above-left
              point 5<@{t} "B" above-left
              angle 3,0 0,0 5<@{t} "@{t}°"
              height 180
        number:
          answer: atand(Y / X)
          decimals: 1
          unit: °
          slips:
            - value: t
              why: That puts the force along the pole, as for a two-force member. The weight is a third force.
            - value: atand(X / Y)
              why: That is the angle from the vertical.
        verify: Ax = 100 / tand(answer); near(Ax * L * sind(t) + 100 * (L - g) * cosd(t), 100 * L * cosd(t))
        steps:
          - title: Draw the lines of the two forces that you know
            text: |
              The weight acts along the vertical through G. The smooth wall pushes along the horizontal through B. The pin's force, being the third, must aim at the point O where they cross.
            figures:
              - alt: The vertical through G and the horizontal through B cross at O. A line from A to O is steeper than the pole.
                diagram: |
                  beam 0,0 @{L}<@{t}
                  line @{g}<@{t} @{X},@{Y} @{L}<@{t} dashed gray
                  arrow 0,0 @{X},@{Y} green
                  point @{X},@{Y} "O" above
                  point 0,0 "A" left
                  point @{g}<@{t} "G" below-right
                  point @{L}<@{t} "B" right
                  height 140
          - title: Locate the crossing from A
            text: |
              It is as far across as G, and as high as B.
              $$\begin{aligned} @{g}\cos @{t}^\circ &\approx @{fix(X, 3)}\ \text{m} \\ @{L}\sin @{t}^\circ &\approx @{fix(Y, 3)}\ \text{m} \end{aligned}$$
          - title: Find the slope of the line to it
            text: |
              The tangent is $@{fix(Y, 3)}/@{fix(X, 3)} \approx @{fix(Y / X, 3)}$, so the angle is @{fix(atand(Y / X), 1)}°. The size of the weight was never needed.
        takeaway: Three nonparallel forces in equilibrium meet at one point, which fixes the direction of the unknown one.
      - id: least-counterweight
        title: The counterweight for a crane
        skill: 3
        kind: chain
        variants:
          - {W: 60, P: 40, s: 4, r: 6, c: 2}
          - {W: 80, P: 54, s: 3, r: 5, c: 2}
          - {W: 50, P: 35, s: 4, r: 8, c: 3}
        let:
          M: P * r - W * s / 2
        prompt: |
          A crane stands on wheels A and B, which cannot pull on their rails. Its own weight of @{W} kN acts midway between them. What is the least counterweight $Q$ that keeps it from tipping when it holds the @{P} kN load shown?
        figures:
          - alt: Wheels A and B are @{s} m apart. The counterweight Q is @{c} m to the left of A, and the @{P} kN load is @{r} m to the right of B.
            diagram: |
              polygon 0,0 @{s},0 @{s / 2},4 fill blue
              beam @{-c},4 @{s + r},4
              roller 0,0 "A"
              roller @{s},0 "B"
              arrow @{-c},4 @{-c},1.8 "Q" orange
              arrow @{s + r},4 @{s + r},1.8 "@{P} kN" orange
              dim @{-c},0 0,0 "@{c} m" below offset=40
              dim 0,0 @{s},0 "@{s} m" below offset=40
              dim @{s},0 @{s + r},0 "@{r} m" below offset=40
        number:
          answer: M / (s + c)
          decimals: 1
          unit: kN
          slips:
            - value: P * r / (s + c)
              why: That ignores the crane's own weight, which also resists tipping about B.
            - value: M / c
              why: That measures the counterweight's lever arm from A, while the other moments are about B.
            - value: P * (r + s / 2) / (c + s / 2)
              why: That balances the crane about its center, so that both wheels carry the same. It stays upright with much less.
        verify: near((-c * answer + W * s / 2 + P * (s + r)) / (answer + W + P), s)
        steps:
          - title: Decide what the reactions are on the verge of tipping
            text: |
              The load would tip the crane about B. Just before it does, wheel A is about to lift, so its reaction is **zero**.
          - title: Take moments about the wheel that stays down
            text: |
              The counterweight is @{s + c} m from B and the crane's weight is @{s / 2} m from it. Together they oppose the load.
              $$@{s + c}Q + @{W}(@{s / 2}) = @{P}(@{r})$$
          - title: Solve for the counterweight
            text: |
              Anything less would need A to pull downward.
              $$Q = \frac{@{P * r} - @{W * s / 2}}{@{s + c}} \approx @{fix(M / (s + c), 1)}\ \text{kN}$$
        takeaway: A body is about to tip when the reaction at one of its supports has fallen to zero.
  - id: constraints-and-space
    title: Constraints and Three Dimensions
    cards:
      - title: Count the reactions, then look at them
        text: |
          A rigid body in a plane can slide two ways and turn, and it has three equations.

          - With fewer than three reactions, it is **partially constrained**.
          - With three that block all motion, it is **statically determinate**.
          - With more, and all motion blocked, it is **indeterminate**. The number of extras is the **degree**.

          Even with three or more reaction forces, the body is **improperly constrained** if their lines are all parallel or all meet at one point, and no support gives a couple. Nothing stops this beam from sliding sideways.
        figures:
          - alt: A beam rests on three rollers on level ground, and a slanted force pushes on it.
            diagram: |
              beam 0,0 8,0
              roller 0,0
              roller 4,0
              roller 8,0
              arrow 1,1.3 2.4,0.1 orange
      - title: Six equations in space
        text: |
          In three dimensions, forces balance along three axes, and moments balance about three axes. A **ball-and-socket** joint gives three force components and no couple.

          The best moment axis is one that the unwanted forces cross or are parallel to. For a table on three legs, use the line through two of them. Suppose that a 300 N load is 0.2 m from that line, and the third leg is 0.6 m from it on the same side. That leg carries
          $$\frac{(300)(0.2)}{0.6} = 100\ \text{N}$$
    problems:
      - id: classify-four-beams
        title: Four ways to support a beam
        skill: 5
        prompt: |
          A straight, level beam may be loaded in any direction in a vertical plane. Match each set of supports to its description. Each roller can push or pull at right angles to its track.
        match:
          - left: A pin, and a roller on a level track
            right: Statically determinate
            why: Its three reactions block both slides and the turn, with none to spare.
          - left: A pin at each end
            right: Statically indeterminate
            why: There are four reactions, and statics cannot say how the two pins share a horizontal load.
          - left: A pin, and a roller on a vertical track
            right: Improperly constrained
            why: There are three reactions, but the roller's acts along the beam and through the pin, so nothing resists turning.
          - left: Two rollers on level tracks
            right: Too few reactions
            why: Two vertical forces cannot satisfy three equations, and the beam is free to roll sideways.
        steps:
          - title: Count the reactions in each case
            text: |
              A pin gives two and a roller gives one. Two rollers are one short of the three equations, and two pins are one over.
          - title: Draw the lines of action where the count is three
            text: |
              A level track gives a vertical force, which misses the pin. A vertical track gives a horizontal force, which runs along the beam and through the pin.
          - title: Test each of those with a moment about the pin
            text: |
              The vertical force can balance a load's moment. The horizontal one cannot, so that beam starts to swing in spite of its three reactions.
        takeaway: Three reactions hold a body in a plane only if their lines are neither all parallel nor concurrent.
      - id: degree-of-a-continuous-beam
        title: Spare reactions in a long girder
        skill: 5
        variants:
          - {n: 2, far: pinned, k: 2}
          - {n: 3, far: built in as well, k: 3}
          - {n: 2, far: on another roller, k: 1}
        prompt: |
          A one-piece, level girder is built into a wall at its left end, and passes over @{n} rollers on level piers. Its right end is @{far}. For general loading in its vertical plane, to what degree is it statically indeterminate?
        number:
          answer: n + k
          slips:
            - value: n + k + 3
              why: That is the number of reactions. Statics supplies three equations for them.
            - value: n + k - 1
              why: That counts the left end as a pin, but the wall also supplies a couple.
            - value: n + k + 1
              why: That subtracts only the two force equations. The moment equation is a third.
        verify: 'vertical = n + 2; horizontal = 1 + (k >= 2 ? 1 : 0); couples = 1 + (k == 3 ? 1 : 0); answer == (horizontal - 1) + (vertical + couples - 2)'
        steps:
          - title: Count the unknowns at every support
            text: |
              The wall gives two forces and a couple, each pier gives one force, and the right end gives @{k}.
              $$3 + @{n} + @{k} = @{n + k + 3}$$
          - title: Compare with the equations available
            text: |
              One rigid body in a plane has three independent equations, which leaves $@{n + k + 3} - 3 = @{n + k}$ extra reactions.
          - title: Check by removing supports
            text: |
              The wall alone would hold the girder as a cantilever, so all @{n + k} of the other reactions are spare.
        takeaway: The degree of indeterminacy is the number of reactions that you could remove and still hold the body.
      - id: plate-on-three-wires
        title: A plate on three wires
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 1.2, c: 0.5, W: 800}
          - {a: 3, b: 2, c: 2.4, W: 1500}
          - {a: 2.5, b: 1.5, c: 1, W: 900}
        let:
          TB: W * (a - c) / (2 * a)
        prompt: |
          A uniform rectangular plate weighs @{W} N. It hangs level from three **vertical** wires at A, B and C, shown from above. What is the tension in the wire at **B**?
        figures:
          - alt: A plate is @{a} m by @{b} m. A and B are the left and right ends of one long edge. C is on the opposite edge, @{c} m from its left end.
            diagram: |
              rect 0,0 @{a},@{b} fill blue
              point 0,0 "A" left
              point @{a},0 "B" above-left
              point @{c},@{b} "C" below
              dim 0,0 @{a},0 "@{a} m" below
              dim @{a},0 @{a},@{b} "@{b} m" right
              dim 0,@{b} @{c},@{b} "@{c} m" above
              height 190
        number:
          answer: TB
          decimals: 0
          unit: N
          slips:
            - value: W / 3
              why: Three wires share equally only if the weight acts at the centroid of their triangle.
            - value: W / 4
              why: That splits what C leaves equally between A and B, but C is not at the middle of its edge.
            - value: W / 2
              why: That leaves wire C out of the moments about the left edge, although it is @{c} m from that edge.
        verify: T = inv([[1, 1, 1], [-a / 2, a / 2, c - a / 2], [-b / 2, -b / 2, b / 2]]) * [W, 0, 0]; near(answer, T[2])
        steps:
          - title: Choose an axis that two of the wires cross
            text: |
              About the edge AB, only wire C and the weight have moments. The weight acts at the plate's center.
              $$T_C = \frac{(@{W})(@{b / 2})}{@{b}} = @{W / 2}\ \text{N}$$
          - title: Take moments about the left edge
            text: |
              Wire A crosses this axis too. The other two wires oppose the weight.
              $$@{a}T_B + @{W / 2}(@{c}) = @{W}(@{a / 2})$$
          - title: Solve for the tension
            text: |
              Only $T_B$ is unknown.
              $$T_B = \frac{@{W * a / 2} - @{W * c / 2}}{@{a}} = @{TB}\ \text{N}$$
              That leaves @{W / 2 - TB} N for A, so all three wires are taut.
        takeaway: Parallel forces in space give one force equation and two moment equations.
      - id: link-angle-that-fails
        title: The link angle that fails
        skill: 5
        kind: chain
        variants:
          - {a: 4, b: 3, c: 1.5}
          - {a: 5, b: 2, c: 1.5}
          - {a: 3, b: 2.5, c: 1.5}
        prompt: |
          A rigid plate is held by three short links, each pinned at both ends. The link at A is horizontal, and the one at B is vertical. For what angle $\theta$ of the link at C, between 0° and 90°, is the plate **improperly** constrained? The angle is not drawn to scale.
        figures:
          - alt: A plate is @{a} m wide and @{b} m tall. A horizontal link holds its bottom left corner A. A vertical link holds its top edge at B, @{c} m from the left side. A link leaves the top right corner C, up and to the right at θ to the horizontal.
            diagram: |
              point K @{a},@{b} hidden
              rect 0,0 K fill blue
              line 0,0 -1.2,0 thick
              pin -1.2,0 left
              line @{c},@{b} @{c},@{b + 1.1} thick
              pin @{c},@{b + 1.1} above
              line K K+1.6<38 thick
              pin K+1.6<38 right
              line K K+1.3,0 dashed gray
              angle K+1,0 K K+1<38 "θ"
              point 0,0 "A" above-right
              point @{c},@{b} "B" below
              point K "C" below-left
              dim 0,0 @{c},0 "@{c} m" below
              dim @{c},0 @{a},0 "@{a - c} m" below
              dim @{a},0 K "@{b} m" right
              height 230
        number:
          answer: atand(b / (a - c))
          decimals: 1
          unit: °
          slips:
            - value: atand(b / a)
              why: That aims the link at A. The link at B misses A, so it could still resist a turn about that point.
            - value: '90'
              why: That makes two links parallel, which does no harm while the third is not. The pair can resist a couple.
        verify: abs(det([[1, 0, cosd(answer)], [0, 1, sind(answer)], [0, c, a * sind(answer) - b * cosd(answer)]])) < 1e-6
        steps:
          - title: Decide how three links could fail to hold
            text: |
              Each link's force lies along the link. The first two are not parallel, so the only danger is that all three lines meet at one point.
          - title: Find where the two known lines cross
            text: |
              A's line runs along the bottom edge, and B's runs straight down. They cross on the bottom edge, directly below B.
          - title: Aim the third link at that point
            text: |
              From there, C is @{a - c} m across and @{b} m up.
              $$\tan\theta = \frac{@{b}}{@{a - c}}$$
              At @{fix(atand(b / (a - c)), 1)}°, no link has a moment about the crossing, so the plate can start to turn about it.
        takeaway: If every reaction's line passes through one point, nothing resists a moment about that point.
      - id: boom-with-two-stays
        title: A boom held by two unequal stays
        skill: 6
        kind: chain
        variants:
          - {L: 6, h: 3, b: 2, c: 6, g: 4, W: 18}
          - {L: 4, h: 4, b: 2, c: 3, g: 2, W: 20}
          - {L: 12, h: 4, b: 3, c: 6, g: 9, W: 8}
        let:
          V: W * g / L
          VB: V * c / (b + c)
          d: norm([b, L, h])
        prompt: |
          A light boom runs from a ball-and-socket joint at the origin to A $(0, @{L}, 0)$, with $z$ up. Stays run from A to B $(@{b}, 0, @{h})$ and to C $(-@{c}, 0, @{h})$. A weight of @{W} kN hangs from the boom at $(0, @{g}, 0)$. Coordinates are in meters. What is the tension in stay **AB**?
        number:
          answer: VB * d / h
          decimals: 1
          unit: kN
          slips:
            - value: V / 2 * d / h
              why: That has the stays lifting equally. They are not symmetric, so their sideways pulls would not cancel.
            - value: VB * d / h * L / g
              why: That has the stays lifting the whole weight. It hangs short of A, so the joint carries part of it.
            - value: VB
              why: That is only the vertical component of the stay's force.
        verify: 'MB = cross([0, L, 0], answer * [b, -L, h] / norm([b, L, h])) + cross([0, g, 0], [0, 0, -W]); abs(dot(MB, [-c, 0, h])) < 1e-6'
        steps:
          - title: Take moments about an axis through the joint
            text: |
              The joint's three forces then drop out. About the $x$-axis, the stays' vertical components $V_B$ and $V_C$ hold up the weight.
              $$V_B + V_C = \frac{(@{W})(@{g})}{@{L}} = @{V}\ \text{kN}$$
          - title: Stop the boom from swinging sideways
            text: |
              About the $z$-axis, the stays' $x$-components must cancel. Each is its vertical component times its sideways run over the rise of @{h} m, so
              $$@{b}V_B = @{c}V_C$$
          - title: Solve the two equations
            text: |
              Putting $V_C = @{frac(b, c)}V_B$ into the first gives
              $$V_B = @{V} \times @{frac(c, b + c)} = @{VB}\ \text{kN}$$
          - title: Go from the component to the tension
            text: |
              Stay AB is $\sqrt{@{b^2} + @{L^2} + @{h^2}} = @{d}$ m long.
              $$T = @{VB} \times \frac{@{d}}{@{h}} = @{VB * d / h}\ \text{kN}$$
        takeaway: Moments about axes through a ball-and-socket joint give equations with none of its reactions in them.
