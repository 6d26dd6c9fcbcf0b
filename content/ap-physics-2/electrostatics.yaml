skills:
  - Predict the charge left by contact, induction or grounding
  - Find the net force on a charge with Coulomb's law
  - Find the electric field of point charges and charged conductors
  - Find the potential and potential energy of point charges
  - Get fields and changes in speed from a map of potential
  - Predict how geometry and dielectrics change a capacitor's field and energy
lessons:
  - id: charge-and-force
    title: Charge and Force
    cards:
      - title: Charge moves but is never made
        text: |
          Rubbing or touching moves electrons from one object to another, and the total charge stays the same. Identical conducting spheres that touch share their **net** charge equally. Spheres with $+9$ nC and $-1$ nC end with $+4$ nC each.

          A charged rod held near a conductor **polarizes** it, drawing opposite charge close and pushing like charge as far away as it can go. If the conductor is **grounded**, that like charge escapes to Earth. Breaking the connection while the rod is still near traps what remains.
      - title: Add electric forces as vectors
        text: |
          Like charges repel and unlike charges attract. Two point charges exert equal and opposite forces of size
          $$F = \frac{k|q_1q_2|}{r^2}$$
          Here $k = 9.0 \times 10^9$ N·m²/C². Use the formula for each **size**, take each **direction** from a sketch, and then add components.

          In the sketch, the positive charge at the corner is pushed left with 3 N and pulled up with 4 N. The net force is $\sqrt{3^2 + 4^2} = 5$ N.
        figures:
          - alt: A positive charge has another positive charge to its right and a negative charge above it. Arrows on it show 3 N to the left and 4 N upward.
            diagram: |
              circle 0,0 0.4 "+" red
              circle 4,0 0.4 "+" red
              circle 0,3.5 0.4 "−" blue
              arrow -0.4,0 -1.9,0 "3 N" orange
              arrow 0,0.4 0,2.4 "4 N" orange mid right
              height 130
    problems:
      - id: three-ways-with-a-rod
        title: Three procedures with one rod
        skill: 1
        prompt: |
          A neutral plastic rod is rubbed with neutral wool, and the **wool** becomes positive. The rod is then used on three neutral metal spheres on insulating stands. Match each procedure to the sphere's final charge, once both the rod and any ground wire are gone.
        match:
          - left: Wipe the rod on the sphere
            right: Negative
            why: Some of the rod's extra electrons move onto the sphere.
          - left: Hold it near, ground the sphere, remove the wire first
            right: Positive
            why: The rod drives electrons to the ground, and they have no path back.
          - left: Hold it near, ground the sphere, remove the rod first
            right: Zero
            why: The electrons that were driven out return through the wire as the rod leaves.
        steps:
          - title: Find the sign of the rod
            text: |
              Charge is conserved. The wool lost electrons, so the rod gained them and is negative.
          - title: Follow the electrons during contact
            text: |
              The extra electrons repel each other, and some cross to the sphere. It takes the rod's own sign.
          - title: Follow the electrons through the ground wire
            text: |
              The nearby rod pushes electrons out of the sphere. The sphere stays positive only if the wire is removed while the rod is still holding them away.
        takeaway: Contact gives a conductor the same sign as the rod, and induction gives it the opposite sign.
      - id: unequal-spheres-induced
        title: Separating two spheres near a rod
        skill: 1
        prompt: |
          Two neutral metal spheres on insulating stands touch each other. Sphere Y is larger than sphere X. A positive rod is held near X without touching it. The spheres are separated, and then the rod is taken away. Which describes the final charges?
        figures:
          - alt: A positive rod is to the left of a small sphere X. A larger sphere Y touches the right side of X.
            diagram: |
              rect -0.6,-0.35 2,0.35 "+ + +" red
              circle 3.6,0 0.8 "X"
              circle 5.9,0 1.5 "Y"
              height 110
        choice:
          right: X is negative, and Y has an equal amount of positive charge
          wrong:
            - text: X is negative, and Y has a greater amount of positive charge
              why: The pair began neutral and gained no charge, so the amounts must cancel whatever the sizes.
            - text: X is positive, and Y has an equal amount of negative charge
              why: A positive rod attracts electrons, so they gather on the nearer sphere.
            - text: Both are neutral, since the rod never touched either sphere
              why: The rod gave them no charge, but it moved electrons from one to the other, and separating them blocked the way back.
        steps:
          - title: Treat the touching spheres as one conductor
            text: |
              The rod attracts electrons, which flow from Y to X.
          - title: See what the separation does
            text: |
              The spheres part while the rod is still near, so those electrons are stranded on X.
          - title: Conserve the total charge
            text: |
              Every electron that X gained came from Y. The charges are equal in size and opposite in sign.
        takeaway: Charges induced in an isolated, neutral system always add to zero.
      - id: touch-and-move
        title: The force after two spheres touch
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 1, n: 2}
          - {a: 3, b: 1, n: 2}
          - {a: 6, b: 2, n: 3}
        let:
          q: (a - b) / 2
        prompt: |
          Two small, identical metal spheres carry charges $+@{a}Q$ and $@{coef(-b, "Q")}$. At a separation $d$, they attract with a force $F$. They are touched together and then held a distance $d/@{n}$ apart. Treating them as point charges, what force does each now exert on the other?
        choice:
          show: '@{it > 0 ? "A repulsion" : "An attraction"} of $@{coef(frac(abs(it)), "F")}$'
          right: {value: q^2 * n^2 / (a * b)}
          wrong:
            - value: ((a + b) / 2)^2 * n^2 / (a * b)
              why: That shares out the sizes of the charges. The negative charge first cancels part of the positive.
            - value: q^2 * n / (a * b)
              why: That makes the force go as $1/r$. It goes as $1/r^2$.
            - value: -n^2
              why: That keeps the original charges, but electrons flow between metal spheres that touch.
        verify: s = root(f(x) = (a - x) - (x - b), 0, 20); near(answer * a * b / 0.6^2, (a - s) * (s - b) / (0.6 / n)^2)
        steps:
          - title: Share the net charge
            text: |
              The total is $+@{a - b}Q$, so each sphere ends with $@{coef(q, "Q")}$. Both are positive, and they repel.
          - title: Compare the products of the charges
            text: |
              The size of the product falls from $@{a * b}Q^2$ to $@{coef(q^2, "Q^2")}$, a factor of $@{frac(q^2, a * b)}$.
          - title: Allow for the new distance
            text: |
              Dividing the separation by @{n} multiplies the force by @{n^2}.
              $$F' = @{frac(q^2, a * b)} \cdot @{n^2}F = @{frac(q^2 * n^2, a * b)}F$$
        takeaway: Add charges with their signs before sharing them between identical conductors.
      - id: three-in-a-row
        title: The force on an end charge
        skill: 2
        variants:
          - {n: 2, s: 2}
          - {n: 6, s: 2}
          - {n: 3, s: 3}
        let:
          r: n / s^2
        prompt: |
          Three point charges are fixed on a line as shown. Let $F = kq^2/d^2$. What is the net electric force on the **leftmost** charge?
        figures:
          - alt: 'From left to right the charges are +q, −q and +@{n}q. The first gap is d and the second gap is @{s == 2 ? "d" : "2d"}.'
            diagram: |
              point 0,0 "+q" above red
              point 3,0 "−q" above blue
              point @{3 * s},0 "+@{n}q" above red
              dim 0,0 3,0 "d" below
              dim 3,0 @{3 * s},0 "@{s == 2 ? "d" : "2d"}" below
        choice:
          show: '$@{coef(frac(abs(it)), "F")}$ to the @{it > 0 ? "right" : "left"}'
          right: {value: 1 - r}
          wrong:
            - value: 1 + r
              why: That adds the two sizes, but one force is an attraction and the other is a repulsion.
            - value: r - 1
              why: That reverses both forces. The negative charge pulls it right, and the positive one pushes it left.
            - value: '1'
              why: That lets the middle charge block the far one. Every charge exerts its force regardless of what lies between.
        verify: near(answer, -slope(U(x) = -1 / (1 - x) + n / (s - x), 0), 1e-4)
        steps:
          - title: Find the force from the nearer charge
            text: |
              The charges $+q$ and $-q$ are a distance $d$ apart, so the leftmost one is pulled to the right with a force $F$.
          - title: Find the force from the farther charge
            text: |
              It is $@{s}d$ away and repels, so this force points left.
              $$\frac{k(q)(@{n}q)}{(@{s}d)^2} = @{frac(r)}F$$
          - title: Add the forces with their directions
            text: |
              Take right as positive.
              $$F - @{frac(r)}F = @{frac(1 - r)}F$$
              The net force points to the @{r < 1 ? "right" : "left"}.
        takeaway: Work out each pair's force as if the other charges were absent, and then add the results.
      - id: triangle-corner
        title: A charge at the top of a triangle
        skill: 2
        kind: chain
        prompt: |
          Three point charges are fixed at the corners of an equilateral triangle, as shown. Each of the lower charges exerts a force of size $F$ on the top one. What is the net electric force on the top charge?
        figures:
          - alt: An equilateral triangle has +Q at its lower left corner, −Q at its lower right corner, and −q at the top.
            diagram: |
              polygon 0,0 4,0 4<60 dashed gray
              point 0,0 "+Q" left red
              point 4,0 "−Q" right blue
              point 4<60 "−q" above blue
              height 140
        choice:
          right: $F$, to the left
          wrong:
            - text: $F$, to the right
              why: That is the force on a positive charge at the top. This one is negative.
            - text: $\sqrt3\,F$, to the left
              why: That uses $\cos 30^\circ$ for the horizontal parts, but each force makes 60° with the horizontal.
            - text: $\sqrt3\,F$, downward
              why: That has both lower charges attracting it. The negative one repels it.
        steps:
          - title: Sketch the direction of each force
            text: |
              The top charge is negative. It is pulled down and to the left by $+Q$, and pushed up and to the left by $-Q$.
          - title: Add the vertical components
            text: |
              Both forces lie along sides of the triangle, at 60° to the horizontal. Their vertical parts are equal and opposite, so they cancel.
          - title: Add the horizontal components
            text: |
              Both of these point left.
              $$F_\text{net} = 2F\cos 60^\circ = F$$
        takeaway: Use symmetry to see which components cancel before calculating the ones that add.
      - id: two-hanging-balls
        title: Charge from the angle of two threads
        skill: 2
        kind: chain
        prompt: |
          Two small balls, each of mass $m$, hang from one point on insulating threads of length $L$. They carry positive charges $q$ and $4q$. At rest, the thread that holds the charge $q$ makes an angle $\theta$ with the vertical. With $k$ as the Coulomb constant, what is $q$?
        choice:
          right: $L\sin\theta\sqrt{mg\tan\theta/k}$
          wrong:
            - text: $\tfrac12 L\sin\theta\sqrt{mg\tan\theta/k}$
              why: That uses $L\sin\theta$ as the separation. The other ball swings out just as far on its own side.
            - text: $2L\sin\theta\sqrt{mg\tan\theta/k}$
              why: That uses $q^2$ in Coulomb's law. The force on either ball depends on the product of both charges, $4q^2$.
            - text: $L\sin\theta\sqrt{mg\sin\theta/k}$
              why: That takes the tension to be $mg$, but only its vertical part balances the weight.
        steps:
          - title: Compare the forces on the two balls
            text: |
              The repulsions are a third-law pair, so they are equal despite the unequal charges. The masses are equal too, so both threads make the angle $\theta$, and the balls are $2L\sin\theta$ apart.
          - title: Balance the forces on one ball
            text: |
              The tension $T$ satisfies $T\cos\theta = mg$ and $T\sin\theta = F_E$. Dividing gives
              $$F_E = mg\tan\theta$$
          - title: Put in Coulomb's law and solve
            text: |
              The factors of 4 cancel.
              $$\frac{k(q)(4q)}{4L^2\sin^2\theta} = mg\tan\theta$$
              $$q = L\sin\theta\sqrt{\frac{mg\tan\theta}{k}}$$
        takeaway: Two unequal charges still push on each other with equal forces.
  - id: field-and-potential
    title: Field and Potential
    cards:
      - title: Field is force per charge
        text: |
          The electric field is a **vector**. It points away from a positive charge and toward a negative one, and a charge $q$ placed in it feels a force $qE$.
          $$E = \frac{k|Q|}{r^2}$$
          On a conductor in equilibrium, excess charge lies on the surface. The field inside the metal is zero, so the whole conductor is at **one potential**. Outside an isolated charged sphere, the field and potential are those of a point charge at its center.
        figures:
          - alt: Field arrows point straight outward from the surface of a positive metal sphere. Inside it, the field is zero.
            diagram: |
              circle 0,0 1.3 "E = 0" fill red
              arrow 1.3<0 2.6<0 orange
              arrow 1.3<60 2.6<60 orange
              arrow 1.3<120 2.6<120 orange
              arrow 1.3<180 2.6<180 orange
              arrow 1.3<240 2.6<240 orange
              arrow 1.3<300 2.6<300 orange
              height 120
      - title: Potential is energy per charge
        text: |
          Electric potential is a **scalar**, taken as zero far away. Add the contributions with their signs, and use no components.
          $$V = \frac{kQ}{r} \qquad U = \frac{kq_1q_2}{r}$$
          A system's potential energy has one term for each **pair**. Moving a charge $q$ changes it by $q\,\Delta V$, which is the work needed to move the charge slowly. Carrying 2 μC from 10 V to 40 V takes $2 \times 30 = 60$ μJ.

          If the charges are let go instead, their total energy and their total momentum both stay constant.
    problems:
      - id: center-of-a-square
        title: Field and potential at a square's center
        skill: 3
        kind: chain
        variants:
          - {a: 1, b: 1, c: -1, d: -1, key: field}
          - {a: 1, b: -1, c: 1, d: -1, key: neither}
          - {a: 1, b: 1, c: -1, d: 1, key: both}
        prompt: |
          Four point charges of equal size are fixed at the corners of a square, with the signs shown. The potential is zero far away. Which describes the electric field $E$ and the potential $V$ at the center?
        figures:
          - alt: 'Clockwise from the top left corner, the charges are @{a > 0 ? "positive" : "negative"}, @{b > 0 ? "positive" : "negative"}, @{c > 0 ? "positive" : "negative"} and @{d > 0 ? "positive" : "negative"}.'
            diagram: |
              rect 0,0 4,4 dashed gray
              point 0,4 "@{a > 0 ? "+" : "−"}q" left
              point 4,4 "@{b > 0 ? "+" : "−"}q" right
              point 4,0 "@{c > 0 ? "+" : "−"}q" right
              point 0,0 "@{d > 0 ? "+" : "−"}q" left
              point 2,2 open
              height 130
        choice:
          pick: key
          options:
            - id: neither
              text: $E = 0$ and $V = 0$
              why: The field vanishes only if the charges at the ends of each diagonal match, and here they do not all match.
            - id: field
              text: $E \ne 0$ and $V = 0$
              why: That needs two charges of each sign, with unlike charges facing each other across the diagonals.
            - id: potential
              text: $E = 0$ and $V \ne 0$
              why: That needs matching charges on each diagonal and a nonzero total, so all four would have the same sign.
            - id: both
              text: $E \ne 0$ and $V \ne 0$
              why: Potentials add with their signs, and two charges of each sign at equal distances give zero.
        verify: 'E = norm(a * [1, -1] + b * [-1, -1] + c * [-1, 1] + d * [1, 1]); V = a + b + c + d; answer == (E > 0 ? (V == 0 ? "field" : "both") : (V == 0 ? "neither" : "potential"))'
        steps:
          - title: Add the potentials as signed numbers
            text: |
              All four charges are equally far from the center, so only their total matters. Here the total is @{a + b + c + d == 0 ? "zero, and so is the potential" : "positive, and so is the potential"}.
          - title: Pair the fields along each diagonal
            text: |
              Like charges at opposite corners make opposite fields at the center, which cancel. Unlike charges make fields that both point toward the negative one.
          - title: See what is left of the field
            text: |
              @{a == c ? "Both diagonals join like charges, so the field is zero" : (b == d ? "One diagonal joins unlike charges, and nothing cancels its field" : "Both diagonals join unlike charges. Their fields are perpendicular, so they cannot cancel")}.
        takeaway: Field and potential add by different rules, so one can be zero where the other is not.
      - id: inside-a-metal-sphere
        title: Inside a charged metal sphere
        skill: 3
        kind: chain
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 4}
        prompt: |
          An isolated, solid metal sphere of radius $R$ carries a positive charge. At a distance $@{n}R$ from its center, the field strength is $E_0$ and the potential is $V_0$, with zero potential far away. What are the field strength and the potential at $R/2$ from the center?
        choice:
          show: '$@{it[1] == 0 ? 0 : coef(it[1], "E_0")}$ and $@{it[2] == 0 ? 0 : coef(it[2], "V_0")}$'
          right: {value: '[0, n]'}
          wrong:
            - value: '[0, 0]'
              why: Zero field means that the potential does not change inside, not that it is zero.
            - value: '[4 * n^2, 2 * n]'
              why: That treats the charge as a point at the center, which works only outside the sphere.
            - value: '[n^2, n]'
              why: Those are the values just outside the surface. Within the metal, the field drops to zero.
        verify: answer[1] == 0 and near(answer[2], integrate(f(r) = 1 / r^2, 1, Infinity) / integrate(h(r) = 1 / r^2, n, Infinity), 1e-4)
        steps:
          - title: Use the fact that the charges are at rest
            text: |
              Any field in the metal would move its free electrons. They have settled, so the field at $R/2$ is zero.
          - title: Follow the potential in to the surface
            text: |
              Outside, $V$ is proportional to $1/r$. Going from $@{n}R$ to $R$ raises it to $@{n}V_0$.
          - title: Continue into the metal
            text: |
              With no field, moving a charge farther in takes no work. The potential stays at $@{n}V_0$.
        takeaway: The inside of a conductor has no field, and has the same potential as its surface.
      - id: where-field-vanishes
        title: Where two fields cancel
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 8, d: 30}
          - {a: 4, b: 9, d: 10}
          - {a: 1, b: 9, d: 24}
        let:
          r: sqrt(b / a)
          s: d / (r - 1)
        prompt: |
          A point charge of $+@{a}$ nC is fixed at $x = 0$, and one of $-@{b}$ nC is fixed at $x = @{d}$ cm. At what finite value of $x$, with its sign, is the electric field on the axis zero?
        number:
          answer: -s
          unit: cm
          slips:
            - value: d / (r + 1)
              why: The two fields are equal in size there, but between unlike charges they point the same way.
            - value: -d / (b / a - 1)
              why: That uses $1/r$, which finds a point of zero potential. Fields go as $1/r^2$.
        verify: near(a * answer / abs(answer)^3, b * (answer - d) / abs(answer - d)^3)
        steps:
          - title: Find the region where cancellation is possible
            text: |
              The fields are opposite only outside the pair. The point must also be nearer to the smaller charge, so it lies some distance $s$ to the left of the origin.
          - title: Set the sizes of the fields equal
            text: |
              The constant $k$ cancels.
              $$\frac{@{a}}{s^2} = \frac{@{b}}{(s + @{d})^2}$$
          - title: Take square roots and solve
            text: |
              The distances are in the ratio $\sqrt{@{b}/@{a}} = @{r}$.
              $$s + @{d} = @{r}s \quad\Rightarrow\quad s = @{s}\ \text{cm}$$
              The point is at $x = -@{s}$ cm.
        takeaway: The fields of two unlike charges cancel outside the pair, on the side of the smaller charge.
      - id: charge-from-two-readings
        title: A charge from its field and potential
        skill: 4
        kind: chain
        variants:
          - {V: 180, E: 600}
          - {V: 360, E: 1800}
          - {V: 90, E: 225}
        let:
          r: V / E
          Q: V * r / 9
        prompt: |
          At a point near a single point charge, the electric potential is $-@{V}$ V, with zero far away. The electric field there is @{E} N/C, directed east. What is the size of the charge, and on which side of the point does it lie? Use $k = 9.0 \times 10^9$ N·m²/C².
        choice:
          show: '@{sig(it[1], 2)} nC, to the @{it[2] > 0 ? "east" : "west"}'
          right: {value: '[Q, 1]'}
          wrong:
            - value: '[Q, -1]'
              why: The negative potential means a negative charge, and the field points toward a negative charge.
            - value: '[Q * r, 1]'
              why: That uses $r^2$ in the potential. Potential falls as $1/r$.
            - value: '[Q * r, -1]'
              why: That uses $r^2$ in the potential, and has the field pointing away from a negative charge.
        verify: p = answer[2] * 9 * answer[1] / V; near(-slope(f(x) = -9 * answer[1] / abs(x / 1000 - p), 0) * 1000, E, 1e-3)
        steps:
          - title: Use the signs to place the charge
            text: |
              A negative potential comes from a negative charge. Its field points toward it, so it lies to the east.
          - title: Divide the two readings to find the distance
            text: |
              The sizes are $k|Q|/r$ and $k|Q|/r^2$, so the charge cancels in their ratio.
              $$r = \frac{@{V}}{@{E}} = @{r}\ \text{m}$$
          - title: Put the distance back into the potential
            text: |
              Rearrange $|V| = k|Q|/r$.
              $$|Q| = \frac{(@{V})(@{r})}{9.0 \times 10^9} = @{sci(Q * 1e-9, 2)}\ \text{C}$$
        takeaway: For one point charge, the size of the potential divided by the field strength is the distance to the charge.
      - id: corner-to-midpoint
        title: Work to rearrange three charges
        skill: 4
        kind: chain
        variants:
          - {a: 4, b: 1}
          - {a: 2, b: 5}
          - {a: 7, b: 2}
        let:
          s: a - b
        prompt: |
          Charges $+@{a}q$ and $@{coef(-b, "q")}$ are fixed a distance $d$ apart. A third charge $+q$ is a distance $d$ from each. An external force moves it slowly to M, midway between the fixed charges. How much work does that force do?
        figures:
          - alt: An equilateral triangle of side d has the fixed charges at its lower corners and +q at the top. M is the midpoint of the base.
            diagram: |
              polygon 0,0 4,0 4<60 "" "d" "d" dashed gray
              point 0,0 "+@{a}q" left red
              point 4,0 "−@{b == 1 ? "" : b}q" right blue
              point 4<60 "+q" above red
              point 2,0 "M" below open
              height 150
        choice:
          show: '$@{coef(it, "kq^2")}/d$'
          right: {value: s}
          wrong:
            - value: 2 * s
              why: That brings the charge to M from far away. It already had potential energy at the corner.
            - value: -s
              why: That is the work done by the electric forces, which is opposite to the external work.
            - value: a + b
              why: That treats both fixed charges as positive. The negative one lowers the potential.
        verify: near(answer, integrate(f(y) = (a - b) * y / (y^2 + 0.25)^1.5, 0, sqrt(3) / 2))
        steps:
          - title: Find the potential where the charge starts
            text: |
              Only the two fixed charges count, and each is a distance $d$ away.
              $$V_i = \frac{k(@{a}q - @{coef(b, "q")})}{d} = @{s}\,\frac{kq}{d}$$
          - title: Find the potential where it ends
            text: |
              Both distances are halved at M, so both contributions double.
              $$V_f = @{2 * s}\,\frac{kq}{d}$$
          - title: Multiply the difference by the moving charge
            text: |
              The charge gains no kinetic energy, so the external work equals the change in potential energy.
              $$W = q(V_f - V_i) = @{s}\,\frac{kq^2}{d}$$
        takeaway: The work to move a charge slowly depends only on the potentials at the two ends of its path.
      - id: both-particles-released
        title: Two charged particles let go
        skill: 4
        kind: chain
        variants:
          - {n: 3, s: 2}
          - {n: 2, s: 3}
          - {n: 4, s: 4}
        let:
          f: 1 - 1 / s
        prompt: |
          Two positively charged particles, of masses $m$ and $@{n}m$, are held a distance $d$ apart. Their electric potential energy is $U$, with zero at infinite separation. Both are released from rest, and only the electric force acts. What is the kinetic energy of the **lighter** particle when they are $@{s}d$ apart?
        choice:
          show: '$@{frac(it)}U$'
          right: {value: f * n / (n + 1)}
          wrong:
            - value: f / 2
              why: That splits the energy equally. It is the momenta that are equal in size.
            - value: f / (n + 1)
              why: That is the heavier particle's share. At equal momentum, the lighter particle has more kinetic energy.
            - value: (1 - 1 / s^2) * n / (n + 1)
              why: That makes the potential energy fall as $1/r^2$, like the force. It falls as $1/r$.
        verify: near(answer, integrate(F(x) = 1 / (1 + x + x / n)^2, 0, root(g(x) = 1 + x + x / n - s, 0, 10)))
        steps:
          - title: Find the total kinetic energy
            text: |
              Potential energy goes as $1/r$, so it has fallen to $U/@{s}$. The other $@{frac(f)}U$ is now kinetic.
          - title: Use momentum to compare the two particles
            text: |
              The total momentum stays zero, so both have the same size of momentum $p$. Since $K = p^2/(2m)$, the lighter one has @{n} times the kinetic energy of the other.
          - title: Take the lighter particle's share
            text: |
              It has @{n} parts out of @{n + 1}.
              $$K = @{frac(n, n + 1)} \cdot @{frac(f)}U = @{frac(f * n / (n + 1))}U$$
        takeaway: When both charges are free, energy gives the total kinetic energy and momentum decides how it is shared.
  - id: equipotentials-and-capacitors
    title: Equipotentials and Capacitors
    cards:
      - title: The field points downhill
        text: |
          An **equipotential** joins points at the same potential. The field crosses these lines at right angles, toward **lower** potential, and is strongest where the potential changes fastest.
          $$|E| = \left|\frac{\Delta V}{\Delta r}\right| \qquad \Delta K = -q\,\Delta V$$
          The second equation holds when only the electric force does work. Positive charges gain speed toward lower potential, and negative charges toward higher potential.

          If these lines are 0.5 m apart, the field is $3/0.5 = 6$ V/m.
        figures:
          - alt: Three parallel equipotentials are marked 9 V, 6 V and 3 V from left to right. A field arrow points to the right across them.
            diagram: |
              line 0,0 0,2 dashed blue
              line 3,0 3,2 dashed blue
              line 6,0 6,2 dashed blue
              text 0,2.4 "9 V"
              text 3,2.4 "6 V"
              text 6,2.4 "3 V"
              arrow 1,1 4.8,1 "E" orange
              height 100
      - title: Ask what stays fixed
        text: |
          Parallel plates of area $A$, a distance $d$ apart, have a uniform field $E = \Delta V/d$ between them. With a material of dielectric constant $\kappa$ filling the gap,
          $$C = \frac{Q}{\Delta V} = \frac{\kappa\varepsilon_0A}{d}$$
          $$U = \tfrac12 Q\,\Delta V$$
          While a battery is **connected**, $\Delta V$ is fixed. Once the capacitor is **isolated**, $Q$ is fixed. Doubling $C$ therefore doubles the energy in the first case and halves it in the second.

          A charged particle between the plates has a constant acceleration $qE/m$, and moves like a projectile.
    problems:
      - id: rank-field-from-potential
        title: Field strength from a potential graph
        skill: 5
        prompt: |
          In a certain region the electric potential depends only on $x$, as shown. Order the marked points by the strength of the electric field, weakest first.
        figures:
          - alt: Straight pieces join 0 V at 0 m, 40 V at 2 m, 40 V at 4 m, −40 V at 6 m and −20 V at 8 m. P is at 1 m, Q at 3 m, R at 5 m and S at 7 m.
            plot: |
              x 0..8 "x (m)" step=2
              y -60..60 "V (V)" step=20
              line 0,0 2,40 4,40 6,-40 8,-20
              point 1,20 "P" above-left
              point 3,40 "Q" above
              point 5,0 "R" above-right
              point 7,-30 "S" below-right
        order:
          - text: Point Q
            why: The potential is highest here, but the graph is level, so the field is zero.
          - text: Point S
            why: The potential changes by 20 V in 2 m, which is 10 V/m.
          - text: Point P
            why: The potential changes by 40 V in 2 m, which is 20 V/m.
          - text: Point R
            why: The potential is zero here, but it is changing fastest, at 40 V/m.
        steps:
          - title: Decide which feature of the graph gives the field
            text: |
              Field strength is the change in potential per meter, so it is the steepness of the graph and not its height.
          - title: Measure each piece
            text: |
              Each piece is 2 m wide. At P, Q, R and S, the sizes of the changes are 40 V, 0 V, 80 V and 20 V.
          - title: Rank the sizes of the slopes
            text: |
              The sign of a slope gives only the field's direction. The strengths are zero at Q, 10 V/m at S, 20 V/m at P and 40 V/m at R.
        takeaway: The field is strong where the potential changes quickly, whatever the value of the potential there.
      - id: bead-on-a-map
        title: Force from an equipotential map
        skill: 5
        kind: chain
        variants:
          - {V: 20, D: 10, d: 2, q: 4}
          - {V: 60, D: 30, d: 5, q: 2}
          - {V: 30, D: 20, d: 4, q: 6}
        let:
          E: 100 * D / d
          F: q * E / 1000
        prompt: |
          The figure shows evenly spaced equipotentials in a uniform electric field. A bead with a charge of $-@{q}$ μC is at P. What is the electric force on it?
        figures:
          - alt: Three vertical equipotentials, @{d} cm apart, are marked @{V} V, @{V + D} V and @{V + 2 * D} V from left to right. P is on the middle one.
            diagram: |
              line 0,0 0,2.6 dashed blue
              line 3,0 3,2.6 dashed blue
              line 6,0 6,2.6 dashed blue
              text 0,3 "@{V} V"
              text 3,3 "@{V + D} V"
              text 6,3 "@{V + 2 * D} V"
              point 3,1.3 "P" right
              dim 0,0 3,0 "@{d} cm" below
              height 150
        choice:
          show: '@{fix(abs(it), 1)} mN to the @{it > 0 ? "right" : "left"}'
          right: {value: F}
          wrong:
            - value: -F
              why: That is the direction of the field. A negative charge is pushed the opposite way.
            - value: F * (V + D) / D
              why: That divides the potential at P by the spacing. The field depends on the difference between neighboring lines.
            - value: -F * (V + D) / D
              why: That uses the potential at P in place of a difference, and pushes the negative bead along the field.
        verify: near(answer, -1000 * slope(U(x) = -q * 1e-6 * (V + D * x / (d / 100)), 0), 1e-4)
        steps:
          - title: Find the field from neighboring lines
            text: |
              The potential changes by @{D} V in @{d / 100} m.
              $$E = \frac{@{D}}{@{d / 100}} = @{E}\ \text{V/m}$$
          - title: Find the size of the force
            text: |
              Multiply by the size of the charge.
              $$(@{q} \times 10^{-6})(@{E}) = @{F / 1000}\ \text{N}$$
          - title: Find its direction
            text: |
              The field points left, toward lower potential. The bead is negative, so the @{fix(F, 1)} mN force on it points right.
        takeaway: A negative charge is pushed across equipotentials toward higher potential.
      - id: dielectric-with-battery
        title: Changing a capacitor on a battery
        skill: 6
        kind: chain
        variants:
          - {n: 2, K: 3}
          - {n: 3, K: 2}
          - {n: 2, K: 5}
        prompt: |
          An air-filled parallel-plate capacitor on a battery has field strength $E$ between its plates and stores energy $U$. With the battery still connected, the plate separation is made @{n} times as large and the whole gap is filled with a material of dielectric constant @{K}. What are the new field strength and energy?
        choice:
          show: '$@{coef(frac(it[1]), "E")}$ and $@{coef(frac(it[2]), "U")}$'
          right: {value: '[1 / n, K / n]'}
          wrong:
            - value: '[1 / K, n / K]'
              why: That keeps the charge fixed, as for an isolated capacitor. The battery keeps the potential difference fixed.
            - value: '[1 / (n * K), K / n]'
              why: That lets the dielectric weaken the field, but the battery supplies extra charge until the field is again $\Delta V/d$.
            - value: '[K / n, K / n]'
              why: That scales the field with the charge on the plates. The polarized dielectric cancels part of that charge's field.
        verify: near(integrate(f(x) = answer[1], 0, n), 1) and near(answer[2], K * answer[1]^2 * n)
        steps:
          - title: Identify what the battery holds fixed
            text: |
              The potential difference cannot change. The field is $\Delta V/d$ whatever fills the gap, so it becomes $@{frac(1, n)}E$.
          - title: Scale the capacitance
            text: |
              It is proportional to $\kappa/d$, so it is multiplied by $@{frac(K, n)}$. So is the charge, $Q = C\,\Delta V$.
          - title: Scale the energy
            text: |
              In $\tfrac12 Q\,\Delta V$ only the charge has changed, so the energy is $@{frac(K, n)}U$.
        takeaway: With a battery connected, the field in a filled gap depends only on the plate separation.
      - id: pulling-plates-apart
        title: Work to alter an isolated capacitor
        skill: 6
        kind: chain
        variants:
          - {C: 200, V: 100, K: 3, n: 2}
          - {C: 400, V: 200, K: 2, n: 2}
          - {C: 100, V: 200, K: 4, n: 3}
        let:
          U: C * V^2 / 2e6
        prompt: |
          With a slab of dielectric constant @{K} filling its gap, a parallel-plate capacitor has a capacitance of @{C} pF. It is charged to @{V} V and **disconnected**. The slab is slowly pulled out, and the plate separation is then slowly made @{n} times as large. Friction and edge effects are negligible. How much work is done in all, in microjoules?
        number:
          answer: U * (K * n - 1)
          unit: μJ
          slips:
            - value: U * K * n
              why: That is the final energy. The capacitor already held @{U} μJ before any work was done.
            - value: U * (1 - 1 / (K * n))
              why: That is the amount by which the stored energy would fall at a fixed potential difference. With the battery gone, it is the charge that is fixed.
        verify: Q = C * V; near(answer * 1e6, integrate(f(q) = q * K * n / C - q / C, 0, Q))
        steps:
          - title: Find the energy stored at the start
            text: |
              Use $U = \tfrac12 C(\Delta V)^2$, with $C = @{C} \times 10^{-12}$ F and $\Delta V = @{V}$ V. That gives @{U} μJ.
          - title: Follow the changes at fixed charge
            text: |
              The capacitance is divided by $@{K} \times @{n} = @{K * n}$. The charge has nowhere to go, so $\Delta V = Q/C$ and $U = \tfrac12 Q\,\Delta V$ are both multiplied by @{K * n}.
          - title: Assign the gain in energy to the work done
            text: |
              No battery is attached, so the pulling is the only source of energy. In microjoules,
              $$W = @{U * K * n} - @{U} = @{U * (K * n - 1)}$$
        takeaway: Lowering the capacitance of an isolated capacitor takes work, which is stored as extra energy.
      - id: speed-at-third-line
        title: A particle crossing three equipotentials
        skill: 5
        kind: chain
        variants:
          - {a: 10, b: 40, c: 90}
          - {a: 20, b: 50, c: 170}
          - {a: 10, b: 20, c: 90}
        let:
          r: (c - a) / (b - a)
        prompt: |
          A charged particle moves through the equipotentials shown, with only the electric force acting on it. Its speed is $v$ at X and $2v$ at Y. What is the sign of its charge, and what is its speed at Z?
        figures:
          - alt: A straight path crosses three curved equipotentials, at X on the @{a} V line, Y on the @{b} V line and Z on the @{c} V line.
            diagram: |
              arc 11,0 10 172..188 dashed blue
              arc 11,0 6.5 168..192 dashed blue
              arc 11,0 3.5 157..203 dashed blue
              arrow 0,0 9,0 gray
              text 1.1,1.9 "@{a} V"
              text 4.6,1.9 "@{b} V"
              text 7.8,1.9 "@{c} V"
              point 1,0 "X" below-right
              point 4.5,0 "Y" below-right
              point 7.5,0 "Z" below-right
        choice:
          show: '@{it[1] < 0 ? "Negative" : "Positive"}, $@{fix(it[2], 1)}v$'
          right: {value: '[-1, sqrt(1 + 3 * r)]'}
          wrong:
            - value: '[1, sqrt(1 + 3 * r)]'
              why: A positive particle would slow down as it moved to higher potential.
            - value: '[-1, 1 + r]'
              why: That adds the same speed for every volt. Each volt adds the same kinetic energy.
            - value: '[1, 1 + r]'
              why: That adds the same speed for every volt, and has a positive charge gaining speed toward higher potential.
        verify: q = answer[1] * 3 / (b - a); near(1 + q * a, 4 + q * b) and near(100 + 4 + q * b, 100 + answer[2]^2 + q * c)
        steps:
          - title: Get the sign from the change in speed
            text: |
              The particle gains kinetic energy, so $qV$ falls while $V$ rises. Its charge is negative.
          - title: Find the energy gained between the first two lines
            text: |
              Let $K = \tfrac12 mv^2$. Doubling the speed gives $4K$, so a rise of @{b - a} V adds $3K$.
          - title: Extend that to the whole trip
            text: |
              From X to Z the potential rises by @{c - a} V.
              $$K_Z = K + \frac{@{c - a}}{@{b - a}}(3K) = @{1 + 3 * r}K$$
              Speed goes as the square root of kinetic energy, so it is $@{sqrt(1 + 3 * r)}v$.
        takeaway: Equal steps in potential add equal amounts to the square of a particle's speed.
      - id: deflected-between-plates
        title: Deflection between charged plates
        skill: 6
        kind: chain
        prompt: |
          An electron is accelerated from rest through a potential difference $V_0$. It then enters midway between two plates of length $L$ and separation $d$, moving parallel to them. Gravity and edge effects are negligible. What potential difference between the plates makes it just reach the far edge of one plate?
        figures:
          - alt: An electron enters midway between two horizontal plates of length L and separation d. Its path curves up to the far edge of the upper plate.
            diagram: |
              line 0,1.2 6,1.2 thick
              line 0,-1.2 6,-1.2 thick
              arrow -2,0 0,0 blue
              curve 0,0 1.5,0.07 3,0.29 4.5,0.65 6,1.15 dashed blue
              point -2,0 "e^−" above
              dim 0,-1.2 6,-1.2 "L" below
              dim 6,-1.2 6,1.2 "d" right
        choice:
          right: $2V_0d^2/L^2$
          wrong:
            - text: $4V_0d^2/L^2$
              why: That deflects the electron by the whole gap. It starts midway, so it moves sideways only $d/2$.
            - text: $V_0d^2/L^2$
              why: That drops the half from $\tfrac12 at^2$, as if the electron had its final sideways velocity all along.
            - text: $2V_0L^2/d^2$
              why: That inverts the ratio. Longer plates give the field more time to act, so less potential difference is needed.
        steps:
          - title: Find the time spent between the plates
            text: |
              The entry speed comes from $\tfrac12 mv^2 = eV_0$, and the velocity along the plates stays constant.
              $$t^2 = \frac{L^2}{v^2} = \frac{mL^2}{2eV_0}$$
          - title: Find the sideways acceleration
            text: |
              A potential difference $V$ makes a uniform field $V/d$.
              $$a = \frac{eV}{md}$$
          - title: Set the deflection equal to half the gap
            text: |
              The charge and mass cancel in $\tfrac12 at^2$.
              $$\frac{d}{2} = \frac{VL^2}{4dV_0} \quad\Rightarrow\quad V = \frac{2V_0d^2}{L^2}$$
        takeaway: Between parallel plates, a particle keeps its velocity along them and accelerates steadily across them.
