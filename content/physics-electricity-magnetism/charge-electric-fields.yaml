skills:
  - Track charge through contact and induction
  - Find the net force on a charge from Coulomb's law
  - Add the fields of point charges as vectors
  - Read signs and field strength from field lines
  - Follow a charged particle through a uniform field
  - Find the torque and energy of a dipole in a field
lessons:
  - id: charge-and-force
    title: Charge and Coulomb's Law
    cards:
      - title: Charge moves but is never lost
        text: |
          Like charges repel and opposite charges attract. In a metal only the electrons move, each carrying $-e$, where $e = 1.60\times10^{-19}$ C. The total charge, counted with signs, never changes.

          **Contact.** Identical metal spheres that touch share their total equally. Charges of +7 nC and −1 nC become +3 nC each.

          **Induction.** A charged rod held near a grounded conductor pushes electrons out or pulls them in. Break the ground connection while the rod is still there, and the conductor keeps a charge opposite to the rod's.
      - title: Coulomb's law
        text: |
          Two point charges a distance $r$ apart push or pull on each other equally, along the line that joins them:
          $$F = \frac{k\,|q_1q_2|}{r^2}$$
          Here $k = 8.99\times10^9$ N·m²/C². Use the formula for the size, and get the direction from the signs.

          A microcoulomb (μC) is $10^{-6}$ C and a nanocoulomb (nC) is $10^{-9}$ C. With both charges in μC, the powers of ten turn $k$ into 0.00899.
      - title: Add one pair at a time
        text: |
          Each charge acts as if the others were absent, and the forces add as vectors.

          A +1 μC bead has +2 μC at 0.1 m to its left and −2 μC at 0.1 m to its right. Each exerts
          $$\frac{0.00899(1)(2)}{0.1^2} \approx 1.8\ \text{N}$$
          One pushes it to the right and the other pulls it to the right, so the net force is 3.6 N.
        figures:
          - alt: A positive bead lies between a positive charge on its left and a negative charge on its right. The net force on it points right.
            diagram: |
              point 0,0 "+2 μC" red below
              point 8,0 "−2 μC" blue below
              arrow 4,0 6.4,0 "F" green mid above
              point 4,0 "+1 μC" red below
    problems:
      - id: charging-by-induction
        title: Charging a sphere without touching it
        skill: 1
        prompt: |
          A neutral metal sphere on an insulating stand is joined to the earth by a wire. A negative rod, which never touches it, is used to leave it isolated and evenly charged. Put the events in order.
        order:
          - text: The rod is brought near the sphere
            why: Nothing drives charge along the wire until the rod's field reaches the sphere.
          - text: Electrons run down the wire
            why: They leave because the nearby negative rod repels them.
          - text: The wire is disconnected
            why: The wire is needed until the electrons have left, and removing it keeps them from returning.
          - text: The rod is taken away
            why: With the wire still attached, removing the rod would let the electrons flow back.
          - text: The positive charge spreads evenly
            why: It stays crowded on the side facing the rod for as long as the rod is there.
        steps:
          - title: Ask what the rod does to free electrons
            text: |
              The negative rod repels them, and the wire gives them a way out to the earth. The sphere is left positive.
          - title: Decide how to trap that charge
            text: |
              Only the rod keeps the electrons away. Their path back must therefore be broken while the rod is still in place.
          - title: Let the sphere settle
            text: |
              With the rod gone, nothing favors one side. The remaining electrons shift until the shortage is the same all over the surface.
        takeaway: Induction leaves a charge opposite to the rod's, provided that the ground is removed before the rod.
      - id: force-scaling
        title: Four changes to a pair of charges
        skill: 2
        variants:
          - {F: 36}
          - {F: 72}
        prompt: |
          Two point charges repel with a force of @{F} mN. Each change below starts from that arrangement. Match it to the new force.
        match:
          - left: Double one charge
            right: '@{2 * F} mN'
            why: The force is proportional to each charge, so it doubles.
          - left: Triple the distance
            right: '@{F / 9} mN'
            why: The distance is squared, so the force falls to one ninth.
          - left: Halve the distance
            right: '@{4 * F} mN'
            why: Dividing by one half squared multiplies the force by 4.
          - left: Double both charges and the distance
            right: '@{F} mN'
            why: The product of the charges and the square of the distance both grow by 4.
        steps:
          - title: Write the force as a proportion
            text: |
              The constant $k$ is the same before and after, so only the factors by which things change matter.
              $$F \propto \frac{q_1q_2}{r^2}$$
          - title: Apply the single changes
            text: |
              A charge's factor multiplies the force, so doubling one gives @{2 * F} mN. A distance's factor is squared and divides it.
              $$\frac{@{F}}{3^2} = @{F / 9}\ \text{mN}$$
              $$\frac{@{F}}{0.5^2} = @{4 * F}\ \text{mN}$$
          - title: Combine the factors when several things change
            text: |
              Each doubled charge contributes a 2 on top.
              $$@{F} \times \frac{2 \times 2}{2^2} = @{F}\ \text{mN}$$
        takeaway: The electric force follows each charge once and the distance twice, inversely.
      - id: electrons-transferred
        title: Electrons that move when spheres touch
        skill: 1
        kind: chain
        variants:
          - {a: 9.0, b: 3.8}
          - {a: 12.0, b: 2.4}
          - {a: 6.6, b: 1.4}
        let:
          q: (a - b) / 2
          t: (a + b) / 2
        prompt: |
          Two identical metal spheres carry +@{a} nC and −@{b} nC. They touch and are then separated. How many electrons have passed from one to the other? Use $e = 1.60\times10^{-19}$ C.
        choice:
          show: '$@{sci(it, 2)}$'
          right: {value: t / 1.6e-10}
          wrong:
            - value: q / 1.6e-10
              why: That counts the final charge on a sphere, not the change in its charge.
            - value: b / 1.6e-10
              why: That only makes the negative sphere neutral. Electrons keep leaving until the two charges are equal.
            - value: 2 * t / 1.6e-10
              why: Moving the whole difference would swap the two charges. Moving half of it makes them equal.
        verify: near(a - answer * 1.6e-10, -b + answer * 1.6e-10)
        steps:
          - title: Find the charge that each sphere ends with
            text: |
              The total is conserved, and identical spheres share it equally.
              $$\frac{@{a} - @{b}}{2} = @{q}\ \text{nC}$$
          - title: Find the change on one sphere
            text: |
              The negative sphere becomes positive, so it is the one that loses electrons.
              $$@{q} - (-@{b}) = @{t}\ \text{nC}$$
          - title: Count the electrons in that charge
            text: |
              Each one that leaves raises the sphere's charge by $e$.
              $$\frac{@{t}\times10^{-9}}{1.60\times10^{-19}} = @{sci(t / 1.6e-10, 2)}$$
        takeaway: The charge transferred is one object's final charge minus its starting charge.
      - id: middle-bead-force
        title: Net force on the middle bead
        skill: 2
        kind: chain
        variants:
          - {a: 4, q: 2, b: 5, r: 0.20, s: 0.30}
          - {a: 3, q: 5, b: 6, r: 0.30, s: 0.20}
          - {a: 8, q: 3, b: 3, r: 0.40, s: 0.20}
        let:
          L: 0.00899 * a * q / r^2
          R: 0.00899 * b * q / s^2
        prompt: |
          Three charged beads are fixed on a line, as shown. What is the net force on the middle bead? Take right as positive, and use $k = 8.99\times10^9$ N·m²/C².
        figures:
          - alt: A bead of minus @{q} microcoulombs has plus @{a} microcoulombs @{r} m to its left, and plus @{b} microcoulombs @{s} m to its right.
            diagram: |
              point 0,0 "+@{a} μC" red above
              point @{10 * r},0 "−@{q} μC" blue above
              point @{10 * (r + s)},0 "+@{b} μC" red above
              dim 0,0 @{10 * r},0 "@{r} m" below
              dim @{10 * r},0 @{10 * (r + s)},0 "@{s} m" below
        number:
          answer: R - L
          decimals: 2
          unit: N
          slips:
            - value: R + L
              why: That adds the two sizes, but the outer beads pull the middle one in opposite directions.
            - value: L - R
              why: That has the outer beads repel the middle one. Opposite charges attract.
            - value: R * s - L * r
              why: That divides by each distance in place of its square.
        verify: near(answer, -slope(U(z) = -8.99e9 * 1e-12 * q * (a / (r + z) + b / (s - z)), 0), 1e-3)
        steps:
          - title: Get each direction from the signs
            text: |
              The middle bead is negative, so both positive beads attract it. One pulls left and the other pulls right.
          - title: Find the size of each pull
            text: |
              Two charges in μC bring a factor of $10^{-12}$, which turns $k$ into 0.00899.
              $$F_L = \frac{0.00899(@{a})(@{q})}{@{r}^2} \approx @{fix(L, 3)}\ \text{N}$$
              $$F_R = \frac{0.00899(@{b})(@{q})}{@{s}^2} \approx @{fix(R, 3)}\ \text{N}$$
          - title: Add them with their directions
            text: |
              The pull to the left counts as negative.
              $$@{fix(R, 3)} - @{fix(L, 3)} \approx @{fix(R - L, 2)}\ \text{N}$$
              The net force points @{R > L ? "right" : "left"}.
        takeaway: Let Coulomb's law give each force's size, and let attraction or repulsion give its sign.
      - id: attract-then-repel
        title: Unknown charges from two forces
        skill: 2
        kind: chain
        variants:
          - {r: 0.30, A: 1.20, R: 0.40}
          - {r: 0.30, A: 1.60, R: 0.90}
          - {r: 0.15, A: 2.00, R: 1.60}
        let:
          P: A * r^2 / 0.00899
          q: sqrt(R * r^2 / 0.00899)
          Q: q + sqrt(q^2 + P)
        prompt: |
          Two small, identical metal spheres @{r} m apart attract with @{A} N. They are touched together and put back, and now repel with @{R} N. What was the size of the **larger** original charge? Use $k = 8.99\times10^9$ N·m²/C².
        number:
          answer: Q
          decimals: 1
          unit: μC
          slips:
            - value: q
              why: That is the charge on each sphere after they touch.
            - value: 2 * q
              why: That is the net charge. The larger charge was bigger, since the opposite one canceled part of it.
            - value: sqrt(P)
              why: That takes the original charges as equal in size. They would then have canceled, leaving no repulsion.
        verify: other = -A * r^2 / (8.99e9 * answer * 1e-6); near(8.99e9 * ((answer * 1e-6 + other) / 2)^2 / r^2, R) and answer * 1e-6 > abs(other)
        steps:
          - title: Start with the case that has one unknown
            text: |
              After touching, both carry the same charge $q$. With charges in μC, $k$ becomes 0.00899.
              $$q = \sqrt{\frac{@{R}(@{r})^2}{0.00899}} \approx @{fix(q, 2)}\ \mu\text{C}$$
          - title: Use conservation of charge
            text: |
              The spheres attracted, so their signs were opposite. If the sizes were $Q$ and a smaller $Q'$, the net charge was their difference.
              $$Q - Q' = 2q \approx @{fix(2 * q, 2)}\ \mu\text{C}$$
          - title: Get their product from the attraction
            text: |
              Coulomb's law gives $QQ' = Fr^2/k$.
              $$QQ' = \frac{@{A}(@{r})^2}{0.00899} \approx @{fix(P, 1)}$$
          - title: Eliminate the smaller charge
            text: |
              Put $Q' = Q - @{fix(2 * q, 2)}$ into the product.
              $$Q^2 - @{fix(2 * q, 2)}Q - @{fix(P, 1)} = 0$$
              The positive root is $Q \approx @{fix(Q, 1)}$ μC, and the other sphere had @{fix(Q - 2 * q, 1)} μC of the opposite sign.
        takeaway: The force before contact gives the product of two charges, and the force after gives their sum.
  - id: fields-and-field-lines
    title: Fields and Field Lines
    cards:
      - title: Field is force per unit charge
        text: |
          The electric field at a point gives the force on any charge placed there: $\vec F = q\vec E$. A negative charge is pushed **against** the field. A point charge makes a field of size
          $$E = \frac{k|q|}{r^2}$$
          that points away from it if it is positive and toward it if it is negative.

          With $q$ in nC, the powers of ten cancel and $k$ becomes 8.99. At 0.5 m from 5 nC,
          $$E = \frac{8.99(5)}{0.5^2} \approx 180\ \text{N/C}$$
      - title: Fields add as vectors
        text: |
          Draw each charge's field **at the point of interest**, then add components. Look for symmetry before calculating. Above the midpoint of two equal positive charges, the sideways parts cancel and the upward parts add.

          Two fields cancel completely only where they point opposite ways and have the same size. That point must be nearer to the smaller charge.
        figures:
          - alt: At a point above the midpoint of two equal positive charges, their fields slant up and outward. The sum points straight up.
            diagram: |
              line -3,0 0,3 3,0 gray dashed thin
              point -3,0 "+q" red left
              point 3,0 "+q" red right
              arrow 0,3 1.3,4.3 "E_1" blue tip
              arrow 0,3 -1.3,4.3 "E_2" blue tip
              arrow 0,3 0,5.6 "E" green tip
              height 150
      - title: What field lines show
        text: |
          Field lines start on positive charges and end on negative ones, or run off to infinity. The number of lines on a charge is proportional to its size, so if 2 nC has 6 lines, 4 nC has 12.

          The field at a point is tangent to the line there, and it is **stronger where the lines are closer together**. The lines are only samples: the field is just as real in the gaps between them.
    problems:
      - id: count-field-lines
        title: A charge from its field lines
        skill: 4
        variants:
          - {q: 6}
          - {q: 12}
          - {q: 15}
        prompt: |
          The figure shows every line of a field map, but only very close to two charges. Charge Y has a size of @{q} nC. What is the **total** charge of the pair?
        figures:
          - alt: Twelve field lines point in toward charge X. Four field lines point out from charge Y.
            diagram: |
              circle 0,0 0.5
              text 0,0 "X"
              line 2.2<0 0.5<0 midarrow blue
              line 2.2<30 0.5<30 midarrow blue
              line 2.2<60 0.5<60 midarrow blue
              line 2.2<90 0.5<90 midarrow blue
              line 2.2<120 0.5<120 midarrow blue
              line 2.2<150 0.5<150 midarrow blue
              line 2.2<180 0.5<180 midarrow blue
              line 2.2<210 0.5<210 midarrow blue
              line 2.2<240 0.5<240 midarrow blue
              line 2.2<270 0.5<270 midarrow blue
              line 2.2<300 0.5<300 midarrow blue
              line 2.2<330 0.5<330 midarrow blue
              circle 6,0 0.5
              text 6,0 "Y"
              line 6.5,0 8.2,0 midarrow blue
              line 5.5,0 3.8,0 midarrow blue
              line 6,0.5 6,2.2 midarrow blue
              line 6,-0.5 6,-2.2 midarrow blue
        choice:
          show: '$@{signed(it)}$ nC'
          right: {value: -2 * q}
          wrong:
            - value: 2 * q
              why: That reverses both signs. Lines leave a positive charge and end on a negative one.
            - value: 4 * q
              why: That adds the two sizes, although the arrows show that the signs are opposite.
            - value: -3 * q
              why: That is charge X alone. The positive charge Y cancels part of it.
        verify: near(answer / (q / 4), 4 - 12)
        steps:
          - title: Read the signs from the arrows
            text: |
              Lines leave Y, so it is +@{q} nC. Lines end on X, so it is negative.
          - title: Compare the numbers of lines
            text: |
              X has 12 lines to Y's 4, and the count is proportional to the charge.
              $$q_X = -\frac{12}{4}(@{q}) = @{-3 * q}\ \text{nC}$$
          - title: Add the charges with their signs
            text: |
              $$@{-3 * q} + @{q} = @{-2 * q}\ \text{nC}$$
              This fits the map: Y supplies only 4 of X's lines, so 8 must come in from far away.
        takeaway: The arrows on field lines give a charge's sign, and their number gives its size.
      - id: released-in-fan
        title: A particle released among field lines
        skill: 4
        variants:
          - {who: An electron, sg: -1, key: leftup}
          - {who: A proton, sg: 1, key: rightdown}
        prompt: |
          @{who} is released from rest at P in the electric field shown. Which way does it move, and what happens to the size of its acceleration as it goes?
        figures:
          - alt: Five field lines point toward the right and spread apart as they go. P is on the middle line, which is horizontal.
            diagram: |
              line 0,0.8 8,2.6 arrow blue
              line 0,0.4 8,1.3 arrow blue
              line 0,0 8,0 arrow blue
              line 0,-0.4 8,-1.3 arrow blue
              line 0,-0.8 8,-2.6 arrow blue
              point 5,0 "P" above
              height 170
        choice:
          pick: key
          options:
            - id: leftup
              text: Left, with growing acceleration
              why: That is what a negative particle does. A positive one is pushed along the arrows.
            - id: leftdown
              text: Left, with shrinking acceleration
              why: The lines crowd together toward the left, so anything moving that way meets a stronger field.
            - id: rightup
              text: Right, with growing acceleration
              why: The lines spread toward the right, so the force weakens there even if the speed is rising.
            - id: rightdown
              text: Right, with shrinking acceleration
              why: That is what a positive particle does. A negative one is pushed against the arrows.
        steps:
          - title: Relate the force to the field
            text: |
              The field at P points right. The charge is @{sg > 0 ? "positive" : "negative"}, so the force $q\vec E$ points @{sg > 0 ? "right" : "left"}.
          - title: Look at the spacing of the lines ahead
            text: |
              In that direction the lines get @{sg > 0 ? "farther apart, so the field weakens" : "closer together, so the field strengthens"}.
          - title: Turn field strength into acceleration
            text: |
              Since $a = |q|E/m$, the acceleration @{sg > 0 ? "shrinks" : "grows"} with the field. The particle gains speed all the way, because the force never reverses.
        takeaway: Field lines show strength by their spacing, and a charge's sign decides which way along them it is pushed.
      - id: field-above-opposite-pair
        title: Field above two opposite charges
        skill: 3
        kind: chain
        variants:
          - {q: 5, a: 0.3, h: 0.4}
          - {q: 8, a: 0.4, h: 0.3}
          - {q: 12, a: 0.6, h: 0.8}
        let:
          r: hypot(a, h)
          E: 8.99 * q / r^2
        prompt: |
          Point P lies directly above the midpoint of the two charges shown. What is the size of the electric field at P? Use $k = 8.99\times10^9$ N·m²/C².
        figures:
          - alt: Plus @{q} nanocoulombs on the left and minus @{q} nanocoulombs on the right are @{2 * a} m apart. P is @{h} m above their midpoint.
            diagram: |
              line @{-a},0 @{a},0 gray thin
              line 0,0 0,@{h} "@{h} m" dashed thin right
              point @{-a},0 "+@{q} nC" red above
              point @{a},0 "−@{q} nC" blue above
              point 0,@{h} "P" above
              dim @{-a},0 @{a},0 "@{2 * a} m" below
              height 170
        number:
          answer: 2 * E * a / r
          decimals: 0
          unit: N/C
          slips:
            - value: 2 * E
              why: That adds the two sizes, but the fields point in different directions.
            - value: 2 * E * h / r
              why: That keeps the vertical parts, as for two like charges. With opposite charges those cancel.
            - value: '0'
              why: The charges add to zero, but their fields at P do not point in opposite directions.
        verify: near(answer, norm(8.99 * q * ([a, h] / norm([a, h])^3 - [-a, h] / norm([-a, h])^3)))
        steps:
          - title: Find the field of one charge at P
            text: |
              Each is $\sqrt{@{a}^2 + @{h}^2} = @{r}$ m from P. The $10^{-9}$ of nC cancels the $10^9$ in $k$.
              $$E_1 = \frac{8.99(@{q})}{@{r}^2} \approx @{fix(E, 1)}\ \text{N/C}$$
          - title: See which components survive
            text: |
              The positive charge's field points up and to the right. The negative charge's points down and to the right. The vertical parts cancel.
          - title: Add the surviving parts
            text: |
              Each field lies along a line that runs @{a} m across in a length of @{r} m, so that ratio is its horizontal share.
              $$E = 2(@{fix(E, 1)}) \times \frac{@{a}}{@{r}} \approx @{fix(2 * E * a / r, 0)}\ \text{N/C}$$
        takeaway: At any point equally far from two equal and opposite charges, the field runs parallel to the line from plus to minus.
      - id: null-point
        title: Where the field vanishes
        skill: 3
        kind: chain
        variants:
          - {A: 9, B: 4, d: 10}
          - {A: 25, B: 4, d: 21}
          - {A: 18, B: 2, d: 16}
        let:
          n: sqrt(A / B)
          X: n * d / (n - 1)
        prompt: |
          A charge of +@{A} nC is at $x = 0$, and a charge of −@{B} nC is at $x = @{d}$ cm. At what point on the $x$ axis is the electric field zero?
        choice:
          show: '$x = @{fix(it, 0)}$ cm'
          right: {value: X}
          wrong:
            - value: n * d / (n + 1)
              why: The two fields are equal in size there, but both point toward the negative charge, so they add.
            - value: A * d / (A - B)
              why: That balances $q/r$. The field goes with $q/r^2$.
            - value: d - X
              why: That side is nearer to the larger charge, whose field is always the stronger one there.
        verify: near(A * answer / abs(answer)^3, B * (answer - d) / abs(answer - d)^3)
        steps:
          - title: Choose the region before calculating
            text: |
              Between opposite charges the fields point the same way. Outside they oppose, and the smaller charge can keep up only on its own side. So $x > @{d}$ cm.
          - title: Set the two sizes equal
            text: |
              The distances are $x$ and $x - @{d}$, and $k$ cancels.
              $$\frac{@{A}}{x^2} = \frac{@{B}}{(x - @{d})^2}$$
          - title: Take square roots and solve
            text: |
              Both distances are positive in this region.
              $$\frac{x}{x - @{d}} = \sqrt{\frac{@{A}}{@{B}}} = @{n}$$
              So $x = @{n}x - @{n * d}$, and
              $$x = \frac{@{n * d}}{@{n - 1}} = @{X}\ \text{cm}$$
        takeaway: The fields of unequal opposite charges cancel outside the pair, beyond the smaller one.
      - id: hexagon-odd-charge
        title: Field at the center of a hexagon
        skill: 3
        kind: chain
        variants:
          - {q: 3, w: 5, r: 0.20}
          - {q: 4, w: 3, r: 0.30}
          - {q: 2, w: 7, r: 0.25}
        let:
          c: 8.99 / r^2
        prompt: |
          Five corners of a regular hexagon each hold +@{q} nC, and the sixth holds −@{w} nC. Every corner is @{r} m from the center C. What is the size of the field at C? Use $k = 8.99\times10^9$ N·m²/C².
        figures:
          - alt: A regular hexagon has a negative charge at its right-hand corner and equal positive charges at the other five.
            diagram: |
              polygon 3<0 3<60 3<120 3<180 3<240 3<300 gray thin
              point 3<0 "−@{w} nC" blue right
              point 3<60 "+@{q} nC" red right
              point 3<120 "+@{q} nC" red left
              point 3<180 "+@{q} nC" red left
              point 3<240 "+@{q} nC" red left
              point 3<300 "+@{q} nC" red right
              point 0,0 "C"
              height 150
        number:
          answer: c * (q + w)
          decimals: 0
          unit: N/C
          slips:
            - value: c * w
              why: That lets all five positive charges cancel. One of them has no equal partner across the center.
            - value: c * abs(w - q)
              why: That subtracts the last two fields. One points away from the plus and the other toward the minus, which is the same direction.
            - value: c * (5 * q - w)
              why: That puts the net charge at one corner. Fields from different corners have different directions.
        verify: near(answer, abs(8.99 / r^2 * (q * (polar(1, 60) + polar(1, 120) + polar(1, 180) + polar(1, 240) + polar(1, 300)) - w)))
        steps:
          - title: Pair each corner with the one across from it
            text: |
              Equal charges on opposite sides of C make equal and opposite fields there. Two such pairs cancel, which removes four charges.
          - title: Find the directions for the pair that is left
            text: |
              The positive charge on the left makes a field away from itself, to the right. The negative charge on the right makes a field toward itself, also to the right.
          - title: Add those two fields
            text: |
              They share one distance, and the $10^{-9}$ of nC cancels the $10^9$ in $k$.
              $$E = \frac{8.99(@{q} + @{w})}{@{r}^2} \approx @{fix(c * (q + w), 0)}\ \text{N/C}$$
        takeaway: Cancel symmetric pairs of charges first, and calculate only what is left.
  - id: particles-and-dipoles
    title: Particles and Dipoles in a Field
    cards:
      - title: A uniform field gives steady acceleration
        text: |
          In a uniform field the force $qE$ is constant, so the equations of constant acceleration apply, with
          $$a = \frac{|q|E}{m}$$
          A 2 g bead with 4 μC in a field of 3000 N/C has
          $$a = \frac{(4\times10^{-6})(3000)}{0.002} = 6\ \text{m/s}^2$$
          A particle fired across the field moves like a projectile. It keeps its forward velocity while gaining sideways velocity, and travels in a straight line once it leaves. Along the field, the work done over a distance $d$ has size $|q|Ed$.
      - title: A field turns a dipole
        text: |
          Charges $+q$ and $-q$ a distance $d$ apart form a **dipole**. Its moment $p = qd$ points from minus to plus. In a uniform field the two forces cancel, but they make a torque that turns $\vec p$ toward $\vec E$:
          $$\tau = pE\sin\theta$$
          The dipole's potential energy is $U = -pE\cos\theta$. It is lowest when the dipole lines up with the field, and turning the dipole slowly takes work equal to the rise in $U$.
        figures:
          - alt: In a field pointing right, a tilted dipole has a force to the right on its positive end and a force to the left on its negative end.
            diagram: |
              line 0,0 4,0 "E" gray dashed arrow below
              line 2<220 2<40 thick
              angle 3,0 0,0 2<40 "θ"
              arrow 2<40 angle=0 length=2 "qE" green tip
              arrow 2<220 angle=180 length=2 "qE" green tip
              point 2<40 "+q" red above
              point 2<220 "−q" blue below
              height 140
    problems:
      - id: dipole-torque
        title: Torque on a charged dumbbell
        skill: 6
        variants:
          - {q: 4, d: 5, E: 30, th: 25}
          - {q: 6, d: 2, E: 45, th: 60}
          - {q: 3, d: 8, E: 50, th: 35}
        let:
          M: q * d / 100 * E
        prompt: |
          A rod @{d} cm long has +@{q} nC at one end and −@{q} nC at the other. It lies at @{th}° to a uniform field of @{E} kN/C. What is the size of the torque on it?
        number:
          answer: M * sind(th)
          decimals: 2
          unit: μN·m
          slips:
            - value: M * cosd(th)
              why: That uses the cosine. The lever arm is the separation across the field, which takes the sine.
            - value: M * sind(th) / 2
              why: That is the torque of one end about the center. The other end turns the rod the same way.
            - value: 2 * M * sind(th)
              why: That gives each force the whole rod as its arm. Each end is only half a length from the center.
        verify: arm = d / 200 * [cosd(th), sind(th), 0]; F = [q * E, 0, 0]; near(answer, norm(cross(arm, F) + cross(-arm, -F)))
        steps:
          - title: Find the force on each end
            text: |
              Nanocoulombs times kN/C gives micronewtons.
              $$F = qE = @{q} \times @{E} = @{q * E}\ \mu\text{N}$$
              The two forces are opposite, so they turn the rod without moving its center.
          - title: Find how far apart the forces act
            text: |
              Only the separation at right angles to the field gives leverage.
              $$@{d / 100}\sin(@{th}^\circ) \approx @{sig(d / 100 * sind(th), 4)}\ \text{m}$$
          - title: Multiply force by lever arm
            text: |
              This product is $pE\sin\theta$, with $p = qd$.
              $$\tau = @{q * E} \times @{sig(d / 100 * sind(th), 4)} \approx @{fix(M * sind(th), 2)}\ \mu\text{N}\cdot\text{m}$$
        takeaway: A uniform field exerts no net force on a dipole, only a torque that follows the sine of the angle.
      - id: hovering-droplet
        title: Charge on a hovering droplet
        skill: 5
        kind: chain
        variants:
          - {m: 4.9, E: 60, dir: downward, sg: -1}
          - {m: 3.2, E: 49, dir: upward, sg: 1}
          - {m: 9.6, E: 84, dir: downward, sg: -1}
        let:
          W: m * 1e-15 * 9.8
          q: W / (E * 1000)
          n: round(q / 1.6e-19)
        prompt: |
          An oil droplet of mass $@{m}\times10^{-15}$ kg hangs at rest in a field of @{E} kN/C that points @{dir}. How does it differ from a neutral droplet? Use $g = 9.8\ \text{m/s}^2$ and $e = 1.60\times10^{-19}$ C, and ignore buoyancy.
        choice:
          show: '@{commas(abs(it))} @{it < 0 ? "surplus" : "missing"} electrons'
          right: {value: sg * n}
          wrong:
            - value: -sg * n
              why: With that sign, the electric force would point down and add to the weight.
            - value: sg * n * 1000
              why: That takes the field as @{E} N/C, dropping the kilo.
            - value: -sg * n * 1000
              why: That drops the kilo from the field, and its sign would make the electric force point down.
        verify: near(answer * 1.6e-19 * sg * E * 1000 / (m * 1e-15), 9.8, 0.005)
        steps:
          - title: Decide which way the electric force must point
            text: |
              It must point up to balance the weight. The field points @{dir}, so the force is @{sg > 0 ? "along it and the droplet is positive" : "against it and the droplet is negative"}.
          - title: Balance the two forces
            text: |
              At rest, $|q|E = mg$.
              $$\begin{aligned} |q| &= \frac{(@{m}\times10^{-15})(9.8)}{@{E * 1000}} \\ &\approx @{sci(q, 3)}\ \text{C} \end{aligned}$$
          - title: Express the charge in electrons
            text: |
              $$\frac{@{sci(q, 3)}}{1.60\times10^{-19}} \approx @{n}$$
              The droplet has @{n} @{sg > 0 ? "fewer" : "more"} electrons than a neutral one.
        takeaway: Balancing forces gives the size of a charge, and comparing the force with the field gives its sign.
      - id: electron-stopping-distance
        title: How far an electron gets
        skill: 5
        kind: chain
        variants:
          - {v: 4.0, E: 1500}
          - {v: 6.0, E: 2000}
          - {v: 3.0, E: 400}
        let:
          a: 1.6e-19 * E / 9.11e-31
          d: (v * 1e6)^2 / (2 * a)
        prompt: |
          An electron is fired at $@{v}\times10^6$ m/s in the **same** direction as a uniform field of @{E} N/C. How far does it travel before it turns around? Use $e = 1.60\times10^{-19}$ C and $m = 9.11\times10^{-31}$ kg.
        number:
          answer: 100 * d
          decimals: 2
          unit: cm
          slips:
            - value: 200 * d
              why: That uses $v^2/a$, as if the electron kept its full speed until it stopped.
            - value: d
              why: That is the distance in meters, and centimeters are wanted.
        verify: near(1.6e-19 * E * answer / 100 / (9.11e-31 / 2), (v * 1e6)^2)
        steps:
          - title: Find the force and its direction
            text: |
              The electron is negative, so the force opposes the field and acts as a brake.
              $$\begin{aligned} F &= (1.60\times10^{-19})(@{E}) \\ &= @{sci(1.6e-19 * E, 3)}\ \text{N} \end{aligned}$$
          - title: Find the rate of slowing
            text: |
              The field is uniform, so this rate is constant. It dwarfs gravity.
              $$\begin{aligned} a &= \frac{@{sci(1.6e-19 * E, 3)}}{9.11\times10^{-31}} \\ &\approx @{sci(a, 4)}\ \text{m/s}^2 \end{aligned}$$
          - title: Find where the speed reaches zero
            text: |
              Time is not wanted, so use $0 = v_0^2 - 2ad$.
              $$d = \frac{(@{v}\times10^6)^2}{2(@{sci(a, 4)})} \approx @{fix(d, 4)}\ \text{m}$$
              That is @{fix(100 * d, 2)} cm.
        takeaway: An electron moving along a field slows down, just as a ball does when thrown upward.
      - id: work-to-flip-dipole
        title: Work to turn a dipole around
        skill: 6
        kind: chain
        variants:
          - {T: 6.0, th: 30}
          - {T: 9.0, th: 60}
          - {T: 4.0, th: 40}
        let:
          M: T / sind(th)
        prompt: |
          A dipole held with its moment at @{th}° to a uniform field feels a torque of @{T} mN·m. How much work must you do to turn it slowly from there until its moment points directly against the field?
        number:
          answer: M * (1 + cosd(th))
          decimals: 1
          unit: mJ
          slips:
            - value: 2 * M
              why: That is the work for a full half turn from 0°. The dipole starts at @{th}°.
            - value: T * (180 - th) * pi / 180
              why: That holds the torque constant through the turn, but it changes with the sine of the angle.
            - value: T * (1 + cosd(th))
              why: That takes the given torque as $pE$, which is the torque at 90°.
        verify: near(answer, integrate(f(u) = T * sin(u) / sind(th), th * pi / 180, pi))
        steps:
          - title: Extract what the torque says about the dipole and field
            text: |
              Neither $p$ nor $E$ is given, but $\tau = pE\sin\theta$ fixes their product.
              $$pE = \frac{@{T}}{\sin(@{th}^\circ)} \approx @{fix(M, 2)}\ \text{mJ}$$
          - title: Find the energy at each end of the turn
            text: |
              The torque varies along the way, so use $U = -pE\cos\theta$. At 180° that is $+pE$, and at the start it is
              $$-@{fix(M, 2)}\cos(@{th}^\circ) \approx @{fix(-M * cosd(th), 2)}\ \text{mJ}$$
          - title: Take the rise in energy
            text: |
              A slow turn adds no kinetic energy, so all your work is stored.
              $$W = @{fix(M, 2)} + @{fix(M * cosd(th), 2)} \approx @{fix(M * (1 + cosd(th)), 1)}\ \text{mJ}$$
        takeaway: The same product pE sets both a dipole's greatest torque and its range of energy.
      - id: ink-drop-deflection
        title: Steering an ink drop
        skill: 5
        kind: chain
        variants:
          - {m: 1.5, q: 0.6, v: 20, E: 1.0, L: 2.0, D: 3.0}
          - {m: 1.2, q: 0.4, v: 15, E: 0.9, L: 1.5, D: 3.0}
          - {m: 1.0, q: 0.5, v: 25, E: 1.2, L: 2.0, D: 1.5}
        let:
          a: q * E / m * 1e4
          t: L / 100 / v
          t2: D / 100 / v
          y1: a * t^2 / 2 * 1000
          y2: a * t * t2 * 1000
        prompt: |
          An ink drop of mass $@{m}\times10^{-10}$ kg carries $@{sci(q * 1e-12, 2)}$ C. It enters the plates shown at @{v} m/s, at right angles to their uniform field of $@{sci(E * 1e6, 2)}$ N/C. There is no field beyond the plates. How far from its original line does it hit the paper? Ignore gravity and drag.
        figures:
          - alt: A drop passes between plates @{L} cm long, then crosses a gap of @{D} cm to the paper.
            diagram: |
              line 0,1 4,1 thick
              line 0,-1 4,-1 thick
              line 0,0 8,0 gray dashed thin
              arrow -1.6,0 -0.2,0 "v" green mid above
              point -1.6,0
              line 8,-1 8,2.2 thick gray
              text 8,2.2 "Paper" above
              dim 0,-1 4,-1 "@{L} cm" below
              dim 4,-1 8,-1 "@{D} cm" below
        number:
          answer: y1 + y2
          decimals: 1
          unit: mm
          slips:
            - value: y1
              why: That is the deflection at the end of the plates. The drop keeps moving sideways after it leaves them.
            - value: a * (t + t2)^2 * 500
              why: That keeps the drop accelerating all the way to the paper, but the force ends with the plates.
            - value: y2
              why: That is the drift beyond the plates alone. The drop was already off its line when it left them.
        verify: near(answer, 10 * integrate(f(z) = q * 1e-12 * E * 1e6 / (m * 1e-10) * min(z, L) / 100 / v^2, 0, L + D), 1e-4)
        steps:
          - title: Time each stage from the forward motion
            text: |
              No force acts forward, so that speed stays at @{v} m/s. The drop spends @{t * 1000} ms between the plates and @{t2 * 1000} ms beyond them.
          - title: Find the sideways acceleration
            text: |
              Between the plates it is $qE/m$.
              $$\begin{aligned} a &= \frac{(@{sci(q * 1e-12, 2)})(@{sci(E * 1e6, 2)})}{@{m}\times10^{-10}} \\ &= @{a}\ \text{m/s}^2 \end{aligned}$$
          - title: Find the sideways motion at the exit
            text: |
              It starts from zero, so use $\tfrac12at^2$ and $at$.
              $$\tfrac12(@{a})(@{t})^2 = @{y1 / 1000}\ \text{m}$$
              $$(@{a})(@{t}) = @{a * t}\ \text{m/s}$$
          - title: Add the straight flight to the paper
            text: |
              The drop keeps that sideways velocity, and m/s times ms gives mm.
              $$y = @{y1} + @{a * t} \times @{t2 * 1000} = @{fix(y1 + y2, 1)}\ \text{mm}$$
        takeaway: A deflected particle follows a parabola inside the field and a straight line after it.
