skills:
  - Test a truss for determinacy and stability
  - Find member forces by the method of joints
  - Spot zero-force members by inspection
  - Find a member force by the method of sections
  - Take a frame apart to find its pin forces
  - Find the output force of a hand tool or pulley system
lessons:
  - id: reading-a-truss
    title: Reading a Truss
    cards:
      - title: Unknowns against equations
        text: |
          An ideal **truss** is made of light, straight members that are pinned at their ends and loaded only at the joints. Each member carries one unknown force, along its length.

          In a plane, each of the $j$ joints gives two equations. With $m$ members and $r$ reactions, compare
          $$m + r \quad \text{with} \quad 2j$$
          With fewer unknowns, the truss is **unstable**. A stable truss is **determinate** if the two are equal, and **indeterminate** by any excess. A triangle on a pin and a roller has $3 + 3 = 2(3)$.
      - title: The count is not enough
        text: |
          A triangle of pinned bars keeps its shape, but a four-sided panel can lean over without any bar changing length. A spare member in one part of a truss cannot make up for a missing one elsewhere.

          So after counting, look for a part that can move. A truss that is built from one triangle, by adding two members that are not in line for each new joint, is always rigid.
        figures:
          - alt: A pinned triangle is rigid. A pinned square is shown leaning over into a dashed parallelogram.
            diagram: |
              polygon 0,0 3,0 1.5,2.5 blue thick
              polygon 5,0 7.5,0 7.5,2.5 5,2.5 blue thick
              line 5,0 6.06,2.27 8.56,2.27 7.5,0 dashed orange
              height 100
      - title: Members that carry nothing
        text: |
          Look for joints with **no load and no support**.

          - If only two members meet there, and they are not in line, both carry zero force.
          - If three meet and two are in line, the third carries zero force.

          In each case, nothing could balance a force across the line. Once a **zero-force member** is found, erase it and look again at the joint at its other end. Such members still brace the truss, and work under other loads.
        figures:
          - alt: Two members in one line meet a third at an unloaded joint. The third is marked zero.
            diagram: |
              line -3,0 3,0 blue thick
              line 0,0 1.4,2 "0" orange thick
              point 0,0
              height 90
    problems:
      - id: count-four-trusses
        title: Four trusses by the numbers
        skill: 1
        prompt: |
          Each plane truss is listed with its members, joints and supports. Those that have enough members are arranged so that they are stable. Match each to its description.
        match:
          - left: 13 members, 8 joints, pin and roller
            right: Determinate
            why: Its 13 members and 3 reactions just match the 16 equations.
          - left: 14 members, 9 joints, pin and roller
            right: Unstable
            why: It has 17 unknowns for 18 equations, so some loads cannot be balanced.
          - left: 11 members, 7 joints, two pins
            right: One redundant unknown
            why: The second pin brings the unknowns to 15, against 14 equations.
          - left: 11 members, 6 joints, pin and roller
            right: Two redundant unknowns
            why: It has 14 unknowns, but its six joints give only 12 equations.
        steps:
          - title: Add the reactions to the members
            text: |
              A pin and a roller give 3 reactions, and two pins give 4. Each member adds one more unknown.
          - title: Subtract two equations for each joint
            text: |
              For the trusses with 8, 9, 7 and 6 joints,
              $$\begin{aligned} 13 + 3 - 16 &= 0 \\ 14 + 3 - 18 &= -1 \\ 11 + 4 - 14 &= 1 \\ 11 + 3 - 12 &= 2 \end{aligned}$$
          - title: Interpret each difference
            text: |
              Zero means determinate. A shortfall leaves a way to move, and an excess counts forces that statics alone cannot find.
        takeaway: A truss's determinacy depends on its supports as well as on its members and joints.
      - id: redundants-in-a-braced-bridge
        title: A bridge with crossed diagonals
        skill: 1
        variants:
          - {n: 3, end: roller, r: 3}
          - {n: 4, end: pin, r: 4}
          - {n: 3, end: pin, r: 4}
        let:
          m: 5 * n + 1
          j: 2 * n + 2
        prompt: |
          This plane truss has a pin at A and a @{end} at B. Its diagonals pass each other **without** being joined. Counting every member as able to push or pull, to what degree is it statically indeterminate?
        figures:
          - alt: A truss has @{n} rectangular panels in a row, with a vertical at each end and between panels. Every panel has two crossed diagonals.
            diagram: |
              polygon 0,0 @{2 * n},0 @{2 * n},2 0,2 blue
              line 0,0 2,2 2,0 4,2 4,0 6,2 6,0 @{n == 4 ? "8,2" : ""} blue
              line 0,2 2,0 2,2 4,0 4,2 6,0 6,2 @{n == 4 ? "8,0" : ""} blue
              pin 0,0 "A"
              @{end} @{2 * n},0 "B"
              height 130
        number:
          answer: m + r - 2 * j
          slips:
            - value: m + r - 3
              why: That subtracts only the three equations of the whole truss. Every joint supplies two.
            - value: m + r - j
              why: That allows one equation for each joint, but forces balance both horizontally and vertically.
        verify: answer == n + (r - 3)
        steps:
          - title: Count the members by kind
            text: |
              There are @{2 * n} along the top and bottom, @{n + 1} verticals and @{2 * n} diagonals, which makes @{m}.
          - title: Compare the unknowns with the equations
            text: |
              The supports add @{r} reactions. The crossings are not joints, so there are @{j} joints.
              $$@{m} + @{r} - 2(@{j}) = @{m + r - 2 * j}$$
          - title: Check by finding the spare parts
            text: |
              One diagonal would make each panel rigid, so @{n} diagonals are spare. @{r == 4 ? "The second pin adds one spare reaction" : "The three reactions are all needed"}.
        takeaway: Each second diagonal in a panel, and each reaction beyond three, adds one degree of indeterminacy.
      - id: which-member-is-idle
        title: An idle member in a bridge truss
        skill: 3
        prompt: |
          The truss carries a single load $P$ at joint B. Which of these members carries **no** force?
        figures:
          - alt: The bottom joints are A, B, C, D and E, with supports at A and E. Top joints F, G and H are above B, C and D, on a level chord. There are verticals BF, CG and DH, end members AF and EH, and diagonals BG and DG. The load hangs from B.
            diagram: |
              line 0,0 8,0 6,2 2,2 0,0 blue
              line 2,2 2,0 4,2 6,0 6,2 blue
              line 4,0 4,2 blue
              pin 0,0 "A"
              roller 8,0 "E"
              point B 2,0 below-left
              point C 4,0 below
              point D 6,0 below
              point F 2,2 above
              point G 4,2 above
              point H 6,2 above
              arrow 2,0 2,-1.4 "P" orange
        choice:
          right: Member CG
          wrong:
            - text: Member DH
              why: Joint H is unloaded and has three members, but no two are in line. DH balances the vertical push of EH.
            - text: Member DG
              why: Joint D is unloaded, but two members leave the line of the chord there, and they balance each other.
            - text: Member CD
              why: It is one of the two members in line at C. The rule says only that its force equals that in BC.
        steps:
          - title: Look for unloaded joints with only three members
            text: |
              Joints C, F and H qualify. The others have a load, a support or more members.
          - title: Keep those where two members are in line
            text: |
              At F and H, the three members all point different ways. At C, members BC and CD form one straight line.
          - title: Balance that joint across the line
            text: |
              CG is the only member that could pull C up or push it down, so its force must be zero.
        takeaway: A third member is idle only if the other two at its unloaded joint lie in one straight line.
      - id: right-count-wrong-place
        title: A truss with one open panel
        skill: 1
        kind: chain
        prompt: |
          This pin-jointed truss has 9 members and 6 joints, and stands on a pin and a roller. The two diagonals are not joined where they cross. How should it be classified?
        figures:
          - alt: Two square panels stand side by side, on a pin at the far left and a roller at the far right. The left panel has two crossed diagonals, and the right panel has none.
            diagram: |
              polygon 0,0 6,0 6,3 0,3 blue
              line 0,0 3,3 3,0 0,3 blue
              pin 0,0
              roller 6,0
              point 3,0
              point 0,3
              point 3,3
              point 6,3
              height 140
        choice:
          right: Unstable, though the count balances
          wrong:
            - text: Stable and statically determinate
              why: That trusts the count alone. It cannot tell that one panel has a spare diagonal while the other has none.
            - text: Stable, with one redundant member
              why: The left panel does have a spare member, but that does nothing to brace the right panel.
            - text: Unstable, as it has too few members
              why: Nine members are enough for six joints. Moving one diagonal to the open panel would make it stable.
        steps:
          - title: Compare unknowns and equations
            text: |
              There are $9 + 3 = 12$ unknowns and $2(6) = 12$ equations, so the count allows a determinate truss.
          - title: Cut through the open panel
            text: |
              A load at the middle joint needs an upward force from the roller. But the cut crosses only two horizontal members, which cannot pass a vertical force to the rest of the truss.
          - title: Describe what happens
            text: |
              The braced panel turns about the pin while the open one distorts into a parallelogram. The truss is unstable.
        takeaway: Having enough members is necessary for a stable truss, but they must also be in the right places.
      - id: chain-of-idle-members
        title: Idle members in a roof truss
        skill: 3
        kind: chain
        variants:
          - {jt: C, px: 4, py: 0, left: 0, mid: 1}
          - {jt: G, px: 4, py: 3, left: 0, mid: 0}
          - {jt: F, px: 2, py: 1.5, left: 1, mid: 1}
        let:
          n: 5 - left - mid
        prompt: |
          This roof truss has straight rafters AG and GE, and carries one vertical load $P$ at joint **@{jt}**. How many of its 13 members carry no force?
        figures:
          - alt: The bottom joints are A, B, C, D and E, with supports at A and E. The peak G is above C. F and H are on the rafters above B and D. The inner members are BF, CF, CG, CH and DH. The load acts down at @{jt}.
            diagram: |
              polygon 0,0 8,0 4,3 blue
              line 2,0 2,1.5 4,0 6,1.5 6,0 blue
              line 4,0 4,3 blue
              pin 0,0 "A"
              roller 8,0 "E"
              point B 2,0 below
              point C 4,0 below-left
              point D 6,0 below
              point F 2,1.5 above-left
              point G 4,3 above-right
              point H 6,1.5 above-right
              arrow @{px},@{py == 0 ? 0 : py + 1.4} @{px},@{py == 0 ? -1.3 : py + 0.1} "P" orange @{py == 0 ? "tip" : "tail"}
        number:
          answer: n
          slips:
            - value: '2'
              why: That stops at BF and DH. Once those are erased, the joints at their upper ends need another look.
            - value: 'n == 5 ? 4 : 5'
              why: '@{n == 5 ? "That misses CG. With both diagonals erased, it is the only member off the line at the unloaded joint C" : "That erases every inner member, but the rule cannot be used at the loaded joint"}.'
        verify: 'E = px / 8; EH = -E / 0.6; DE = -0.8 * EH; CH = (E * 4 + EH * 2.4) / 2.4; AF = -(1 - E) / 0.6; PF = px == 2 ? 1 : 0; S = inv([[0.8, 0.8], [0.6, -0.6]]) * [0.8 * AF, 0.6 * AF + PF]; CG = -0.6 * (S[1] + EH) - (py == 3 ? 1 : 0); answer == 2 + count(filter([EH, DE, CH, AF, S[1], S[2], CG], z(v) = abs(v) < 1e-9))'
        steps:
          - title: Start with the simplest unloaded joints
            text: |
              At B and at D, two members are in line and the vertical is the third. So BF and DH carry nothing.
          - title: Erase those and look at the rafters
            text: |
              Joint H now has two members in line and CH, so CH is idle. @{left == 1 ? "Joint F carries the load, which pushes across the rafter, so CF must work" : "The same is true of CF at joint F"}.
          - title: Finish at the middle of the bottom chord
            text: |
              @{jt == "G" ? "Joint C is unloaded, and CG is the only member left off the line, so it is idle too" : (jt == "C" ? "The load hangs from C, and only CG is left to hold it up" : "CF pushes down on joint C, so CG must pull up")}. The rafters and the bottom chord carry the reactions, which leaves @{n} idle members.
        takeaway: Erasing one zero-force member can expose the next, until a load stops the chain.
  - id: joints-and-sections
    title: Joints and Sections
    cards:
      - title: The method of joints
        text: |
          Each pin is a particle with two equations. Find the reactions if you need them, and then pick a joint with at most **two unknown** members. Draw every unknown as a **tension**, pulling away from the joint. A negative answer then means **compression**.

          At this support, the rafter rises 3 for every 4 across. Vertically, $6 + \tfrac35F_1 = 0$, so $F_1 = -10$ kN. Horizontally, $F_2 + \tfrac45F_1 = 0$, so $F_2 = 8$ kN.
        figures:
          - alt: A joint has a 6 kN reaction pushing up, a force F 1 along a rafter up and to the right, and a force F 2 to the right.
            diagram: |
              arrow 0,-1.6 0,-0.1 "6 kN" green mid left
              arrow 0,0 2.4,1.8 "F_1" blue
              arrow 0,0 3,0 "F_2" blue
              point 0,0
              height 130
      - title: The method of sections
        text: |
          To reach one member directly, cut the truss in two through it and at most two others. Either piece is a rigid body, held by its own loads and reactions and by the three cut forces.

          Take moments about the point where the **two unwanted** members' lines meet, even if that is off the piece. If those two are parallel, sum the forces across them instead.

          Suppose that a piece's loads have a moment of 60 kN·m about that point, and the wanted member misses it by 3 m. It carries 20 kN.
    problems:
      - id: two-bar-bracket
        title: A two-bar wall bracket
        skill: 2
        variants:
          - {a: 2.4, h: 1, P: 5}
          - {a: 2, h: 1.5, P: 12}
          - {a: 1.5, h: 0.8, P: 8}
        let:
          d: norm([a, h])
        prompt: |
          Two light, pin-ended bars hold a load of @{P} kN at B. What is the force in the level bar **AB**?
        figures:
          - alt: Bar AB runs @{a} m out from a wall. Bar CB runs down to B from C, which is @{h} m above A. A load of @{P} kN hangs from B.
            diagram: |
              line 0,0 @{a},0 "@{a} m" below blue thick
              line 0,@{h} @{a},0 blue thick
              pin 0,0 "A" left
              pin 0,@{h} "C" left
              point B @{a},0 above-right
              arrow B B+0,-0.6 "@{P} kN" orange
              dim 0,0 0,@{h} "@{h} m" left offset=40
              height 180
        choice:
          show: '@{fix(abs(it), 1)} kN, @{it > 0 ? "tension" : "compression"}'
          right: {value: -P * a / h}
          wrong:
            - value: P * a / h
              why: Bar CB already pulls B toward the wall, so AB must push it away.
            - value: P * d / h
              why: That is the force in the sloping bar CB.
            - value: -P * h / a
              why: That inverts the slope. A force along CB has horizontal and vertical parts in the ratio of run to rise.
        verify: near(-answer * h, P * a)
        steps:
          - title: Balance joint B in the direction with one unknown
            text: |
              Only CB can hold the load up. It rises @{h} m over its length of @{d} m.
              $$F_{CB} = @{P} \times \frac{@{d}}{@{h}} = @{P * d / h}\ \text{kN}$$
          - title: Balance the joint horizontally
            text: |
              Drawn as tensions, both bars pull B to the left, so their horizontal parts add to zero.
              $$F_{AB} = -@{P * d / h} \times \frac{@{a}}{@{d}} = @{-P * a / h}\ \text{kN}$$
          - title: Say what the sign means
            text: |
              A negative tension is a push on the joint, so AB is in compression.
        takeaway: A member in tension pulls on its joints, and one in compression pushes on them.
      - id: triangle-in-the-wind
        title: A triangular truss in the wind
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 4, h: 3, P: 12, H: 6}
          - {a: 5, b: 3, h: 4, P: 16, H: 12}
          - {a: 3, b: 6, h: 2.5, P: 15, H: 9}
        let:
          R: (P * a + H * h) / (a + b)
          d: norm([b, h])
        prompt: |
          The peak C of this truss carries @{P} kN downward and @{H} kN to the right. What is the force in the bottom member **AB**? Take tension as positive.
        figures:
          - alt: A triangle has a pin at A on the left and a roller at B on the right. The peak C is @{h} m high, @{a} m to the right of A and @{b} m to the left of B.
            diagram: |
              polygon 0,0 @{a + b},0 @{a},@{h} blue
              pin 0,0 "A"
              roller @{a + b},0 "B"
              line @{a},0 @{a},@{h} "@{h} m" dashed gray
              point C @{a},@{h} above-left
              arrow C+0,1.4 C+0,0.1 "@{P} kN" orange tail
              arrow C C+1.8,0 "@{H} kN" orange
              dim 0,0 @{a},0 "@{a} m" below offset=40
              dim @{a},0 @{a + b},0 "@{b} m" below offset=40
              height 240
        number:
          answer: R * b / h
          decimals: 1
          unit: kN
          slips:
            - value: P * a / (a + b) * b / h
              why: That leaves the sideways load out of the reactions. It acts @{h} m above A, so it has a moment there.
            - value: -R * d / h
              why: That is the force in the rafter BC. Only its horizontal part is passed to AB.
            - value: (P * a - H * h) / (a + b) * b / h
              why: That sets the two loads' moments against each other, but both turn clockwise about A.
        verify: t = inv([[-a, b], [-h, -h]]) * [-H, P]; near(answer + t[1] * a, H)
        steps:
          - title: Find the reaction at the simpler support
            text: |
              Both loads turn the whole truss clockwise about A, and the roller resists. In kilonewtons,
              $$B_y = \frac{@{P}(@{a}) + @{H}(@{h})}{@{a + b}} = @{R}$$
          - title: Balance joint B vertically
            text: |
              The rafter BC is @{d} m long and rises @{h} m. It must push down on B to cancel the reaction.
              $$F_{BC} = -@{R} \times \frac{@{d}}{@{h}} \approx @{fix(-R * d / h, 2)}$$
          - title: Balance joint B horizontally
            text: |
              The rafter also pushes B outward. The roller cannot resist that, so AB pulls it back.
              $$@{fix(R * d / h, 2)} \times \frac{@{b}}{@{d}} \approx @{fix(R * b / h, 1)}\ \text{kN}$$
        takeaway: A roller's joint is a good place to start, since it has only one reaction to find.
      - id: top-chord-by-section
        title: The top chord of a bridge
        skill: 4
        variants:
          - {a: 4, h: 3, P: 30, Q: 60}
          - {a: 3, h: 2.5, P: 45, Q: 15}
          - {a: 5, h: 4, P: 24, Q: 48}
        let:
          R: (2 * P + Q) / 3
          H: 3 * h / a
        prompt: |
          This truss has three bottom panels of @{a} m each and a depth of @{h} m. Each top joint is above the middle of a panel. What is the force in member **EF**?
        figures:
          - alt: The bottom joints are A, B, C and D, with a pin at A and a roller at D. Diagonals zigzag through top joints E, F and G. Loads of @{P} kN and @{Q} kN hang from B and C.
            diagram: |
              line 0,0 9,0 7.5,@{H} 1.5,@{H} 0,0 blue
              line 1.5,@{H} 3,0 4.5,@{H} 6,0 7.5,@{H} blue
              pin 0,0 "A"
              roller 9,0 "D"
              point B 3,0 below-left
              point C 6,0 below-left
              point E 1.5,@{H} above
              point F 4.5,@{H} above
              point G 7.5,@{H} above
              arrow B B+0,-1.4 "@{P} kN" orange
              arrow C C+0,-1.4 "@{Q} kN" orange
        choice:
          show: '@{fix(abs(it), 1)} kN, @{it > 0 ? "tension" : "compression"}'
          right: {value: -R * a / h}
          wrong:
            - value: R * a / h
              why: A pull in EF would turn the left piece clockwise about B, the same way as the reaction does.
            - value: -(P + Q) / 2 * a / h
              why: That gives each support half of the total load, but the two loads are unequal.
            - value: R * a / 2 / h
              why: That takes moments about E, which gives the force in the bottom member AB.
        verify: D = (P + 2 * Q) / 3; near(answer * h + D * 2 * a, Q * a)
        steps:
          - title: Find the reaction on the side that you will keep
            text: |
              Take moments about D for the whole truss. In kilonewtons,
              $$A_y = \frac{@{P}(@{2 * a}) + @{Q}(@{a})}{@{3 * a}} = @{R}$$
          - title: Cut through the member and two others
            text: |
              Cut EF, EB and AB, and keep the left piece. The two unwanted members meet at B, so take moments there.
          - title: Solve the moment equation
            text: |
              The reaction is @{a} m from B, and EF passes @{h} m above it. Drawn as a tension, EF turns clockwise too.
              $$@{R}(@{a}) + @{h}F_{EF} = 0$$
              So $F_{EF} \approx @{fix(-R * a / h, 1)}$ kN, which is a compression.
        takeaway: A chord's force is the moment about the opposite joint divided by the depth of the truss.
      - id: diagonal-by-section
        title: A diagonal between level chords
        skill: 4
        kind: chain
        variants:
          - {a: 4, h: 3, P: 20, Q: 40}
          - {a: 3, h: 4, P: 60, Q: 10}
          - {a: 6, h: 4.5, P: 24, Q: 60}
        let:
          R: (3 * P + 2 * Q) / 4
          d: norm([a, h])
          H: 2 * h / a
        prompt: |
          This truss has four panels of @{a} m each and a depth of @{h} m. What is the force in the diagonal **FC**? Take tension as positive.
        figures:
          - alt: The bottom joints are A to E, with a pin at A and a roller at E. F, G and H are above B, C and D on a level chord, joined to them by verticals. Diagonals run from F and H down to C. Loads of @{P} kN and @{Q} kN hang from B and C.
            diagram: |
              line 0,0 8,0 6,@{H} 2,@{H} 0,0 blue
              line 2,0 2,@{H} 4,0 6,@{H} 6,0 blue
              line 4,0 4,@{H} blue
              pin 0,0 "A"
              roller 8,0 "E"
              point B 2,0 below-left
              point C 4,0 below-left
              point D 6,0 below
              point F 2,@{H} above
              point G 4,@{H} above
              point H 6,@{H} above
              arrow B B+0,-1.3 "@{P} kN" orange
              arrow C C+0,-1.3 "@{Q} kN" orange
        number:
          answer: (R - P) * d / h
          decimals: 1
          unit: kN
          slips:
            - value: R * d / h
              why: That leaves out the load at B, which is on the left piece along with the reaction.
            - value: R - P
              why: That is only the diagonal's vertical component.
            - value: (P - R) * d / h
              why: That has the sign reversed. A tension in FC pulls the left piece down toward C.
        verify: E = (P + 2 * Q) / 4; top = -2 * a * E / h; bottom = (3 * a * E - a * Q) / h; near(answer * a / norm([a, h]), -top - bottom)
        steps:
          - title: Find the left reaction
            text: |
              About E, the loads are 3 and 2 panels away, and A is 4 panels away. In kilonewtons,
              $$A_y = \frac{3(@{P}) + 2(@{Q})}{4} = @{R}$$
          - title: Cut the panel and pick an equation
            text: |
              Cut FG, FC and BC, and keep the left piece. Both chords are level, so only the diagonal can balance a vertical force. It drops @{h} m over its length of @{d} m.
              $$@{R} - @{P} - \frac{@{h}}{@{d}}F_{FC} = 0$$
          - title: Solve for the diagonal
            text: |
              The other forces push the piece @{R > P ? "up, so the diagonal pulls it down in tension" : "down, so the diagonal props it up in compression"}.
              $$F_{FC} = @{R - P} \times \frac{@{d}}{@{h}} = @{(R - P) * d / h}\ \text{kN}$$
        takeaway: Between parallel chords, the diagonal carries all of the force that acts across them.
      - id: diagonal-under-a-sloping-chord
        title: A diagonal under a sloping chord
        skill: 4
        kind: chain
        variants:
          - {a: 4, h: 3, k: 4, P: 48}
          - {a: 3, h: 4, k: 5, P: 80}
          - {a: 4, h: 3, k: 5, P: 60}
        let:
          R: P / 2
          d: norm([a, h])
          s: a * h / (k - h)
          V: R * (s - a) / (s + a)
        prompt: |
          This symmetric truss has four panels of @{a} m each. The verticals BF and DH are @{h} m tall, and CG is @{k} m tall. What is the force in the diagonal **FC**? Take tension as positive.
        figures:
          - alt: The bottom joints are A to E, with supports at A and E. F, G and H are above B, C and D, and the top chord rises from F to G and falls to H. Diagonals run from F and H down to C, where @{P} kN hangs.
            diagram: |
              line 0,0 @{4 * a},0 @{3 * a},@{h} @{2 * a},@{k} @{a},@{h} 0,0 blue
              line @{a},0 @{a},@{h} @{2 * a},0 @{3 * a},@{h} @{3 * a},0 blue
              line @{2 * a},0 @{2 * a},@{k} blue
              pin 0,0 "A"
              roller @{4 * a},0 "E"
              point B @{a},0 below
              point C @{2 * a},0 below-left
              point D @{3 * a},0 below
              point F @{a},@{h} above-left
              point G @{2 * a},@{k} above
              point H @{3 * a},@{h} above-right
              arrow C C+0,-2.3 "@{P} kN" orange
        number:
          answer: V * d / h
          decimals: 1
          unit: kN
          slips:
            - value: R * d / h
              why: That gives the diagonal the whole vertical force. The top chord slopes, so it carries a share.
            - value: V
              why: That is the diagonal's vertical component. The force along it is larger.
        verify: BC = P / 2 * a / h; X = answer * a / norm([a, h]); FGx = -BC - X; near(P / 2 + FGx * (k - h) / a, X * h / a)
        steps:
          - title: Cut the panel and find where the unwanted members meet
            text: |
              Cut FG, FC and BC, and keep the left piece. Going left, FG drops @{k - h} m in each @{a} m, so its line reaches the bottom chord's at a point O.
              $$OB = @{h} \times \frac{@{a}}{@{k - h}} = @{s}\ \text{m}$$
              So O is @{s - a} m from A and @{s + a} m from C.
            figures:
              - alt: The lines of the top and bottom chords, extended to the left, meet at O beyond A. The diagonal's line runs from F to C.
                diagram: |
                  polygon 0,0 @{a},0 @{a},@{h} blue
                  line @{2 * a},@{k} @{a - s},0 @{2 * a},0 dashed gray
                  arrow @{a},@{h} @{2 * a},0 orange
                  point O @{a - s},0 below
                  point A 0,0 below
                  point B @{a},0 below
                  point C @{2 * a},0 below
                  point F @{a},@{h} above
                  height 140
          - title: Take moments about that point
            text: |
              By symmetry, the reaction at A is @{R} kN. Slide the diagonal's force along its line to C, where only its downward part $V$ has a lever arm.
              $$V = \frac{(@{R})(@{s - a})}{@{s + a}} = @{V}\ \text{kN}$$
          - title: Recover the force along the diagonal
            text: |
              It is @{d} m long and drops @{h} m. It pulls the piece down, so it is in tension.
              $$F_{FC} = @{V} \times \frac{@{d}}{@{h}} = @{V * d / h}\ \text{kN}$$
        takeaway: When the chords are not parallel, take moments where their lines meet to isolate the diagonal.
  - id: frames-and-machines
    title: Frames and Machines
    cards:
      - title: Take it apart
        text: |
          A **frame** has at least one member that is loaded at three or more points, so its forces do not run along the member. Draw a free-body diagram of the whole frame, and one of each member. Each diagram gives three equations.

          A connecting pin passes two force components but **no moment**. Whatever it does to one member, it does the **opposite** to the other. If the right piece here needs 5 kN upward at the hinge, the left piece gets 5 kN downward.
        figures:
          - alt: Two beams are drawn apart at their hinge. A 5 kN force acts up on the end of the right one, and a 5 kN force acts down on the end of the left one.
            diagram: |
              beam 0,0 3,0
              fixed 0,0
              beam 4.5,0 8.5,0
              roller 8.5,0
              arrow 3,1.4 3,0.1 "5 kN" green tail
              arrow 4.5,-1.4 4.5,-0.1 "5 kN" green tail
              arrow 6.5,1.4 6.5,0.1 "10 kN" orange tail
      - title: Machines multiply force in stages
        text: |
          Follow the force through a **machine** one part at a time. For a lever, take moments about its pivot. A 50 N squeeze that acts 120 mm from the pivot gives a jaw 20 mm from it a force of
          $$50 \times \frac{120}{20} = 300\ \text{N}$$
          For pulleys, each separate rope has one tension along its whole length. Isolate a moving pulley and count the strands that pull on it. A light pulley that hangs in a loop with a tension of 100 N can hold 200 N on its axle.
    problems:
      - id: two-stage-pulley
        title: A hoist with two ropes
        skill: 6
        variants:
          - {W: 1200, w: 40}
          - {W: 2000, w: 60}
          - {W: 900, w: 20}
        let:
          T: (W + w) / 2
          P: (T + w) / 2
        prompt: |
          A load of @{W} N hangs from pulley A. One end of the rope under A is tied to the ceiling, and the other to the axle of pulley B. Each pulley is frictionless and **weighs @{w} N**. What upward pull $P$ on the rope under B holds the load still?
        figures:
          - alt: Pulley A carries the load and hangs in a rope from the ceiling to the axle of pulley B. Pulley B hangs in a second rope, from the ceiling to the pull P. All strands are vertical.
            diagram: |
              ground -1.2,4.4 0.6,4.4 above
              pulley 0,0 0.6
              pulley 0.6,2 0.6
              line -0.6,0 -0.6,4.4 blue
              line 0.6,0 0.6,2 blue
              line 0,2 0,4.4 green
              arrow 1.2,2 1.2,3.8 "P" green
              arrow 0,0 0,-1.6 "@{W} N" orange
              text 0.8,0 "A" right
              text 1.4,1.8 "B" right
        number:
          answer: P
          unit: N
          slips:
            - value: W / 4
              why: That ignores the weights of the pulleys, which are lifted too.
            - value: (W + 2 * w) / 4
              why: That halves the weight of B twice. It joins in only at the second stage.
            - value: T
              why: That is the tension in the rope under A. Pulley B shares it between two strands again.
        verify: near(answer * 4, (W + w) * 1 + w * 2)
        steps:
          - title: Isolate the pulley that carries the load
            text: |
              Two strands of one rope hold up the load and pulley A.
              $$T = \frac{@{W} + @{w}}{2} = @{T}\ \text{N}$$
          - title: List the forces on the other pulley
            text: |
              That rope pulls B down with @{T} N, and B's own weight adds @{w} N. Two strands of the second rope pull it up.
          - title: Balance that pulley
            text: |
              Both of those strands have the tension $P$.
              $$P = \frac{@{T} + @{w}}{2} = @{P}\ \text{N}$$
        takeaway: Give each rope its own tension, and balance the moving pulleys one at a time.
      - id: compound-lever-press
        title: A press with two levers
        skill: 6
        kind: chain
        variants:
          - {P: 150, a: 60, b: 300, c: 50, d: 150}
          - {P: 200, a: 50, b: 350, c: 80, d: 160}
          - {P: 120, a: 80, b: 320, c: 60, d: 240}
        let:
          F: P * (a + b) / a
          Q: F * (c + d) / c
        prompt: |
          A hand press has two light, level levers, pivoted at A and D and joined by the vertical link BC. A force of @{P} N pushes down on the handle. What force does the lower lever exert on the block at E? Lengths are in millimeters, and the figure is not to scale.
        figures:
          - alt: On the upper lever, B is @{a} mm from pivot A, and the hand is @{b} mm beyond B. On the lower lever, the block E is @{c} mm from pivot D, and C is @{d} mm beyond E.
            diagram: |
              beam 2.6,2 9,2
              pin 2.6,2 "A" left
              beam 0,0 4.2,0
              pin 0,0 "D" left
              line 4.2,0 4.2,2 thick blue
              point B 4.2,2 below-right
              point C 4.2,0 right
              polygon 1.6,-0.1 1.2,-0.9 2,-0.9 fill green
              ground 0.9,-0.9 2.3,-0.9
              text 1.6,0.55 "E"
              arrow 9,2 9,0.5 "@{P} N" orange
              dim 2.6,2 4.2,2 "@{a}" above offset=24
              dim 4.2,2 9,2 "@{b}" above offset=24
              dim 0,0 1.6,0 "@{c}" below offset=46
              dim 1.6,0 4.2,0 "@{d}" below offset=46
        number:
          answer: Q
          unit: N
          slips:
            - value: P * b / a * d / c
              why: That uses the marked gaps as the input arms. Every lever arm is measured from the lever's pivot.
            - value: P * ((a + b) / a + (c + d) / c)
              why: That adds the gains of the two levers. The second acts on the first one's output, so they multiply.
            - value: F
              why: That is the force in the link, before the lower lever has multiplied it.
        verify: turn = 0.001; lower = a * turn / (c + d); near(answer * c * lower, P * (a + b) * turn)
        steps:
          - title: Take moments about the handle's pivot
            text: |
              The hand is $@{a} + @{b} = @{a + b}$ mm from A, and the link is @{a} mm from it.
              $$F = @{P} \times \frac{@{a + b}}{@{a}} = @{F}\ \text{N}$$
          - title: Carry that force through the link
            text: |
              BC is a two-force member. It pushes up on the handle, and so pushes down on the lower lever with the same @{F} N.
          - title: Take moments about the lower pivot
            text: |
              The link is @{c + d} mm from D, and the block is @{c} mm from it.
              $$@{F} \times \frac{@{c + d}}{@{c}} = @{Q}\ \text{N}$$
        takeaway: The force ratios of levers in series multiply.
      - id: hinged-beam-wall-moment
        title: Two beams joined by a hinge
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 4, w: 3}
          - {a: 3, b: 5, w: 4}
          - {a: 4, b: 3, w: 6}
        let:
          B: w * b / 2
          M: B * a + w * a^2 / 2
        prompt: |
          Beam AB is built into a wall at A. Beam BC is joined to it by a **hinge** at B, and rests on a roller at C. Both carry @{w} kN/m, which includes their weight. How large is the wall's reaction couple?
        figures:
          - alt: A fixed end A is @{a} m from a hinge B, which is @{b} m from a roller C. A load of @{w} kN/m covers the whole length.
            diagram: |
              beam 0,0 @{a + b},0
              fixed 0,0 "A"
              roller @{a + b},0 "C"
              load 0,0 @{a + b},0 "@{w} kN/m"
              point @{a},0 "B" open below-right
              dim 0,0 @{a},0 "@{a} m" below offset=40
              dim @{a},0 @{a + b},0 "@{b} m" below offset=40
        choice:
          show: '@{it} kN·m'
          right: {value: M}
          wrong:
            - value: w * a^2 / 2
              why: That counts only the load on AB. The hinge passes no moment, but it does pass a force.
            - value: w * (a + b)^2 / 2
              why: That treats the whole length as a cantilever, leaving out the roller.
            - value: w * b * a + w * a^2 / 2
              why: That hangs all of BC's load on the hinge. The roller carries half of it.
        verify: 'drop(s) = s < a ? s : a * (a + b - s) / b; near(answer, w * integrate(drop, 0, a) + w * integrate(drop, a, a + b))'
        steps:
          - title: Start with the piece that has fewer unknowns
            text: |
              BC is held only by the hinge and the roller. Its load acts midway between them, so each takes half.
              $$B_y = \frac{(@{w})(@{b})}{2} = @{B}\ \text{kN}$$
          - title: Reverse that force onto the other piece
            text: |
              The hinge holds BC up, so it pushes AB down with @{B} kN at its tip. AB also has its own load of @{w * a} kN, @{a / 2} m from the wall.
          - title: Take moments about the wall
            text: |
              The couple balances both forces. In kN·m,
              $$M_A = @{B}(@{a}) + @{w * a}(@{a / 2}) = @{M}$$
        takeaway: Split a structure at its hinge, solve the simpler piece, and pass the reversed force to the other.
      - id: stepladder-tie
        title: The tie of a stepladder
        skill: 5
        kind: chain
        variants:
          - {b: 1, h: 2.4, t: 0.8, s: 0.6, W: 800}
          - {b: 0.9, h: 2, t: 0.5, s: 0.6, W: 700}
          - {b: 1.2, h: 3, t: 1.2, s: 0.9, W: 900}
        let:
          R: W * s / (2 * b)
          T: R * b / (h - t)
        prompt: |
          A light, symmetric stepladder is hinged at its top C, @{h} m above a **smooth** floor. Its feet A and B are @{2 * b} m apart, and a level cord joins its legs @{t} m above the floor. A weight of @{W} N acts on the left leg, @{s} m horizontally from A. What is the tension in the cord?
        figures:
          - alt: Two legs meet at C and stand on a floor at A and B, with a level cord between them. A weight acts on the left leg, above the cord.
            diagram: |
              ground -0.5,0 @{2 * b + 0.5},0
              beam 0,0 @{b},@{h} @{2 * b},0
              line @{b * t / h},@{t} @{2 * b - b * t / h},@{t} "Cord" below blue
              point 0,0 "A" above-left
              point @{2 * b},0 "B" above-right
              point @{b},@{h} "C" open right
              arrow @{s},@{h * s / b + 0.8} @{s},@{h * s / b + 0.05} "@{W} N" orange mid left
              height 190
        number:
          answer: T
          decimals: 0
          unit: N
          slips:
            - value: W / 2 * b / (h - t)
              why: That gives each foot half of the weight, but the weight is nearer to A.
            - value: R * b / t
              why: That measures the cord's lever arm from the floor. The moments are about the hinge.
            - value: (W - R) * b / (h - t)
              why: That uses the left leg's reaction, but leaves the weight off that leg.
        verify: A = W * (2 * b - s) / (2 * b); near(A * b, W * (b - s) + answer * (h - t))
        steps:
          - title: Treat the whole ladder as one body
            text: |
              The cord and hinge are then internal, and the smooth floor pushes straight up. Take moments about A.
              $$B_y = \frac{(@{W})(@{s})}{@{2 * b}} \approx @{fix(R, 1)}\ \text{N}$$
          - title: Isolate the leg with fewer forces
            text: |
              The right leg feels only the floor, the cord and the hinge. Moments about C remove the hinge. The floor's arm is @{b} m, and the cord's is $@{h} - @{t} = @{h - t}$ m.
          - title: Balance those two moments
            text: |
              The floor swings the leg outward, and the cord holds it in.
              $$T = \frac{(@{fix(R, 1)})(@{b})}{@{h - t}} \approx @{fix(T, 0)}\ \text{N}$$
        takeaway: Get the reactions from the whole frame, and then expose an internal force by isolating one member.
      - id: three-hinged-portal
        title: The crown pin of a portal frame
        skill: 5
        kind: chain
        variants:
          - {b: 4, h: 3, w: 6, H: 8}
          - {b: 3, h: 4, w: 8, H: 12}
          - {b: 6, h: 4, w: 4, H: 9}
        let:
          V: (w * b^2 / 2 + H * h) / (2 * b)
          X: V * b / h
        prompt: |
          Two light, rigid L-shaped members are pinned to the ground at A and B, and to each other at C. The left one carries @{w} kN/m along its top and @{H} kN sideways at its corner. What is the magnitude of the force that the pin at **C** transmits?
        figures:
          - alt: A portal is @{h} m tall, with pins A and B @{2 * b} m apart and a hinge C at the middle of its top. The left half of the top carries @{w} kN/m. A force of @{H} kN pushes right at the top left corner.
            diagram: |
              beam 0,0 0,@{h} @{2 * b},@{h} @{2 * b},0
              pin 0,0 "A"
              pin @{2 * b},0 "B"
              load 0,@{h} @{b},@{h} "@{w} kN/m"
              point @{b},@{h} "C" open below
              arrow @{-0.55 * b},@{h} -0.1,@{h} "@{H} kN" red mid below
              dim 0,0 @{b},0 "@{b} m" below offset=40
              dim @{b},0 @{2 * b},0 "@{b} m" below offset=40
              dim @{2 * b},0 @{2 * b},@{h} "@{h} m" right offset=28
              height 230
        number:
          answer: norm([V, X])
          decimals: 1
          unit: kN
          slips:
            - value: V
              why: That is only the vertical component. The two halves also lean on each other horizontally.
            - value: X
              why: That is only the horizontal component. The loading is lopsided, so the pin passes a vertical force too.
            - value: w * b / 4 * norm([b, h]) / h
              why: That leaves the sideways load out of the moments about A.
        verify: C = answer * [-b, h, 0] / norm([b, h]); near(cross([b, h, 0], C)[3], H * h + integrate(f(s) = w * s, 0, b))
        steps:
          - title: Get one reaction from the whole frame
            text: |
              About A, the horizontal reaction at B has no lever arm. The distributed load is @{w * b} kN, acting @{b / 2} m from A. In kilonewtons,
              $$B_y = \frac{@{w * b}(@{b / 2}) + @{H}(@{h})}{@{2 * b}} = @{V}$$
          - title: Use the hinge to get the other
            text: |
              On the right member alone, the moments of $B_x$ and $B_y$ about C must cancel.
              $$B_x = \frac{(@{V})(@{b})}{@{h}} = @{X}\ \text{kN}$$
          - title: Balance the forces on that member
            text: |
              It is loaded only at B and C, so the pin's force is equal and opposite to the reaction.
              $$\sqrt{@{X}^2 + @{V}^2} \approx @{fix(norm([V, X]), 1)}\ \text{kN}$$
        takeaway: An internal hinge supplies the extra moment equation that a frame with four reactions needs.
