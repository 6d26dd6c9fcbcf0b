skills:
  - Split a force in a plane into components along chosen axes
  - Find the size and direction of a resultant
  - Write a force in space as a Cartesian vector
  - Use the dot product for angles and projections
  - Find the cable and spring forces that hold a particle still
  - Solve for a tension in three-dimensional equilibrium
lessons:
  - id: forces-in-a-plane
    title: Forces in a Plane
    cards:
      - title: A force is two components
        text: |
          A force can be replaced by its **components** along any two perpendicular axes. The component along an axis is $F\cos\theta$, where $\theta$ is the angle between the force and **that axis**. The component across it has the size $F\sin\theta$. Read the signs from a sketch.

          A direction is often given by a run and a rise. Those sides, over the hypotenuse, are the cosine and sine. For this 50 N force,
          $$\begin{aligned} F_x &= \tfrac45(50) = 40\ \text{N} \\ F_y &= \tfrac35(50) = 30\ \text{N} \end{aligned}$$
        figures:
          - alt: A 50 N force runs 4 to the right for every 3 up. Its components are 40 N to the right and 30 N up.
            diagram: |
              arrow 0,0 4,0 "40 N" blue mid below
              arrow 4,0 4,3 "30 N" blue mid right
              arrow 0,0 4,3 "50 N" orange mid above-left
              height 120
      - title: Add components, not magnitudes
        text: |
          The **resultant** is the single force with the same effect as several that act at one point. Add their components with signs, and then rebuild the vector.
          $$R_x = \sum F_x \qquad R_y = \sum F_y$$
          $$R = \sqrt{R_x^2 + R_y^2}$$
          An inverse tangent cannot tell opposite directions apart, so sketch the quadrant. If $R_x = -5$ N and $R_y = -12$ N, the resultant is 13 N, down and to the left. That is 67.4° past the negative $x$-axis, or 247.4° counterclockwise from the positive one.
      - title: A shortcut for two forces
        text: |
          Two forces, drawn tail to tail with an angle $\theta$ between them, are the sides of a parallelogram. Their resultant is its diagonal.
          $$R^2 = F_1^2 + F_2^2 + 2F_1F_2\cos\theta$$
          Forces of 3 kN and 5 kN that are 60° apart give $9 + 25 + 15 = 49$, so their resultant is 7 kN. Opening the angle always makes the resultant smaller.
    problems:
      - id: components-from-a-slope
        title: A cable pulls on an anchor
        skill: 1
        variants:
          - {F: 650, a: 12, b: 5}
          - {F: 340, a: 8, b: 15}
          - {F: 750, a: 8, b: 6}
        let:
          c: sqrt(a^2 + b^2)
        prompt: |
          A cable runs from an anchor A to a point that is @{a} m to the left of A and @{b} m above it. Its tension is @{F} N. With $x$ to the right and $y$ up, what are the components $(F_x, F_y)$ of its force on the **anchor**?
        figures:
          - alt: A cable slopes up and to the left from anchor A, with a run of @{a} m and a rise of @{b} m.
            diagram: |
              line 0,0 @{-a},0 "@{a} m" below dashed gray
              line @{-a},0 @{-a},@{b} "@{b} m" left dashed gray
              line 0,0 @{-a},@{b} blue thick
              point 0,0 "A" right
              height 150
        choice:
          show: '$(@{fix(it[1], 0)},\ @{fix(it[2], 0)})$ N'
          right: {value: '[-F * a / c, F * b / c]'}
          wrong:
            - value: '[-F * b / c, F * a / c]'
              why: That pairs the rise with $x$. The horizontal component goes with the horizontal side of the triangle.
            - value: '[F * a / c, -F * b / c]'
              why: That is the anchor's force on the cable. The cable pulls the anchor toward its far end.
            - value: '[-F * a / (a + b), F * b / (a + b)]'
              why: That shares out the tension so that the two sizes add up to it. It is their squares that add up to its square.
        verify: near(norm(answer), F) and near(atan2(answer[2], answer[1]), atan2(b, -a))
        steps:
          - title: Complete the triangle that gives the direction
            text: |
              The force lies along the cable, so its components are in the same proportions as the cable's run, rise and length.
              $$\sqrt{@{a}^2 + @{b}^2} = @{c}\ \text{m}$$
          - title: Decide the signs
            text: |
              A cable can only pull. It draws the anchor left and up, so $F_x$ is negative and $F_y$ is positive.
          - title: Scale the tension by each side
            text: |
              The run sets the horizontal share and the rise sets the vertical one.
              $$\begin{aligned} F_x &= -\tfrac{@{a}}{@{c}}(@{F}) = @{-F * a / c}\ \text{N} \\ F_y &= \tfrac{@{b}}{@{c}}(@{F}) = @{F * b / c}\ \text{N} \end{aligned}$$
        takeaway: A run and a rise give the components of a force directly, with no need to find an angle.
      - id: rank-four-pairs
        title: Four pairs of forces
        skill: 2
        prompt: |
          Each pair of forces pulls on a ring, with the stated angle between the two directions. Order the pairs by the magnitude of their resultant, smallest first.
        order:
          - text: 9 kN and 5 kN, at 180°
            why: They are directly opposed, so only their difference of 4 kN is left.
          - text: 3 kN and 4 kN, at 90°
            why: They are the legs of a right triangle whose hypotenuse is 5 kN.
          - text: 6 kN and 6 kN, at 120°
            why: Each gives half of itself along the line midway between them, for 6 kN in all.
          - text: 4 kN and 4 kN, at 60°
            why: They are small, but so nearly aligned that they make about 6.9 kN.
        verify: R(p, q, t) = abs(p + polar(q, t)); R(9, 5, 180) < R(3, 4, 90) and R(3, 4, 90) < R(6, 6, 120) and R(6, 6, 120) < R(4, 4, 60)
        steps:
          - title: Find how the angle enters the resultant
            text: |
              The square of the resultant is the sum of the two squares, plus $2F_1F_2\cos\theta$. At 180°, 90°, 120° and 60°, the cosine is $-1$, 0, $-0.5$ and 0.5.
          - title: Work out each square
            text: |
              Taking the pairs in that order of angles,
              $$\begin{aligned} 81 + 25 - 90 &= 16 \\ 9 + 16 + 0 &= 25 \\ 36 + 36 - 36 &= 36 \\ 16 + 16 + 16 &= 48 \end{aligned}$$
          - title: Compare the square roots
            text: |
              The resultants are 4, 5, 6 and about 6.9 kN. The pair that holds the largest force has the smallest resultant.
        takeaway: The angle between two forces can matter more to their resultant than their sizes do.
      - id: components-along-a-ramp
        title: Two forces along a ramp
        skill: 1
        kind: chain
        variants:
          - {P: 400, W: 500, a: 25}
          - {P: 250, W: 800, a: 30}
          - {P: 600, W: 900, a: 20}
        let:
          R: P * cosd(a) - W * sind(a)
        prompt: |
          A cart that weighs @{W} N is on a @{a}° ramp, and is pushed by a **horizontal** force of @{P} N. What is the total component of these two forces along the ramp? Take up the ramp as positive.
        figures:
          - alt: A ramp rises to the right at @{a}°. A cart on it is pushed horizontally to the right by @{P} N.
            diagram: |
              polygon 0,0 @{8 * cosd(a)},0 8<@{a}
              angle 6,0 0,0 8<@{a} "@{a}°"
              block 5.5<@{a} 1.8 1.2 angle=@{a} resting name=G
              arrow G+-3.4,0 G+-1,0 "@{P} N" orange mid above
              height 160
        number:
          answer: R
          decimals: 0
          unit: N
          slips:
            - value: P - W * sind(a)
              why: That counts the whole push, as if it were parallel to the ramp. Part of it presses into the surface.
            - value: P * cosd(a) - W * cosd(a)
              why: That uses the cosine for the weight, which gives its component into the ramp.
            - value: P * cosd(a) + W * sind(a)
              why: That adds the two sizes, but the weight's component points down the ramp.
        verify: near(answer, re((P - W * 1i) / polar(1, a)))
        steps:
          - title: Find the angle between the push and the ramp
            text: |
              The push is horizontal, so it is @{a}° from the uphill direction.
              $$@{P}\cos @{a}^\circ \approx @{fix(P * cosd(a), 1)}\ \text{N}$$
          - title: Do the same for the weight
            text: |
              The weight is @{a}° from the ramp's **normal**, so its part along the ramp takes the sine. It points downhill.
              $$-@{W}\sin @{a}^\circ \approx @{fix(-W * sind(a), 1)}\ \text{N}$$
          - title: Add with signs
            text: |
              The two parts are on one axis, and the @{R > 0 ? "push" : "weight"} wins.
              $$@{fix(P * cosd(a), 1)} - @{fix(W * sind(a), 1)} \approx @{fix(R, 0)}\ \text{N}$$
        takeaway: With tilted axes, measure each force's angle from the axis that you are resolving along.
      - id: direction-of-a-resultant
        title: Three ropes on an eyebolt
        skill: 2
        kind: chain
        variants:
          - {A: 200, B: 600, a: 30, C: 100}
          - {A: 150, B: 500, a: 40, C: 700}
          - {A: 100, B: 800, a: 55, C: 200}
        let:
          X: A - B * cosd(a)
          Y: B * sind(a) - C
          r: atand(abs(Y / X))
          t: mod(atan2d(Y, X), 360)
        prompt: |
          Three ropes pull on an eyebolt as shown, with $x$ to the right and $y$ up. What is the direction of their resultant, measured counterclockwise from the positive $x$-axis?
        figures:
          - alt: A force of @{A} N points right, and one of @{C} N points down. A force of @{B} N points up and left, @{a}° above the negative x-axis.
            diagram: |
              line -3.5,0 0,0 dashed gray
              arrow 0,0 2.5,0 "@{A} N" orange
              arrow 0,0 3.8<@{180 - a} "@{B} N" orange
              arrow 0,0 0,-2 "@{C} N" orange
              angle 3<@{180 - a} 0,0 -3,0 "@{a}°"
              point 0,0
              height 170
        choice:
          show: '@{fix(it, 0)}°'
          right: {value: t}
          wrong:
            - value: mod(t + 180, 360)
              why: That takes the calculator's inverse tangent as it stands. With $R_x$ negative, the resultant points the opposite way.
            - value: mod(atan2d(B * cosd(a) - C, A - B * sind(a)), 360)
              why: That swaps the sine and cosine of the slanted force. Its angle is measured from the horizontal.
            - value: mod(atan2d(B * sind(a) + C, X), 360)
              why: That counts the @{C} N force as positive, but it points down.
        verify: S = polar(A, 0) + polar(B, 180 - a) + polar(C, 270); near(polar(abs(S), answer), S)
        steps:
          - title: Add the horizontal components
            text: |
              The slanted rope pulls left, against the @{A} N force. In newtons,
              $$@{A} - @{B}\cos @{a}^\circ \approx @{fix(X, 1)}$$
          - title: Add the vertical components
            text: |
              The slanted rope pulls up, against the @{C} N force.
              $$@{B}\sin @{a}^\circ - @{C} \approx @{fix(Y, 1)}$$
          - title: Find the angle to the horizontal
            text: |
              Use the sizes alone for now. The tangent is $@{fix(abs(Y), 1)}/@{fix(abs(X), 1)} \approx @{fix(abs(Y / X), 3)}$, so the angle is @{fix(r, 1)}°.
          - title: Place it in the right quadrant
            text: |
              The resultant points left and @{Y > 0 ? "up" : "down"}, so in degrees its direction is
              $$180 @{signed(fix(t - 180, 1))} \approx @{fix(t, 0)}$$
        takeaway: The signs of the components, not the calculator, decide a resultant's quadrant.
      - id: barge-along-a-canal
        title: Towing a barge in a straight line
        skill: 2
        kind: chain
        variants:
          - {F: 12, a: 25, b: 40}
          - {F: 8, a: 45, b: 20}
          - {F: 15, a: 30, b: 50}
        let:
          T: F * sind(a) / sind(b)
          R: F * cosd(a) + T * cosd(b)
        prompt: |
          Two horizontal ropes tow a barge. One pulls with @{F} kN at @{a}° to the canal's axis. The other is at @{b}° on the opposite side, and its tension $T$ is adjusted until the resultant points exactly along the axis. How large is that **resultant**?
        figures:
          - alt: Seen from above, a force of @{F} kN acts @{a}° to one side of a dashed axis, and a force T acts @{b}° to the other side.
            diagram: |
              polygon -3,-0.6 -0.8,-0.6 0,0 -0.8,0.6 -3,0.6 fill blue
              line 0,0 5,0 dashed gray
              arrow 0,0 4<@{a} "@{F} kN" orange
              arrow 0,0 4<@{-b} "T" orange
              angle 4,0 0,0 4<@{a} "@{a}°"
              angle 4<@{-b} 0,0 4,0 "@{b}°"
        number:
          answer: R
          decimals: 1
          unit: kN
          slips:
            - value: T
              why: That is the tension in the second rope, which is only a step toward the resultant.
            - value: F * (cosd(a) + cosd(b))
              why: That gives both ropes the same tension. At unequal angles, their sideways pulls would not cancel.
            - value: F + T
              why: That adds the two tensions as numbers. Their sideways parts cancel and add nothing to the resultant.
        verify: near(arg(answer - polar(F, a)), -b * pi / 180)
        steps:
          - title: Turn the required direction into an equation
            text: |
              A resultant along the axis has no sideways component, so the two sideways pulls are equal.
              $$T\sin @{b}^\circ = @{F}\sin @{a}^\circ$$
          - title: Solve for the second tension
            text: |
              The rope nearer the axis must pull harder to give the same sideways force.
              $$T = \frac{@{F}\sin @{a}^\circ}{\sin @{b}^\circ} \approx @{fix(T, 2)}\ \text{kN}$$
          - title: Add the components along the axis
            text: |
              These are all that is left of the two forces. In kilonewtons,
              $$@{F}\cos @{a}^\circ + @{fix(T, 2)}\cos @{b}^\circ \approx @{fix(R, 1)}$$
        takeaway: Knowing a resultant's direction tells you that the components across that direction add to zero.
  - id: forces-in-space
    title: Forces in Space
    cards:
      - title: Size times a unit vector
        text: |
          To write a force that points from A toward B, subtract the coordinates, **end minus start**. Divide that vector $\mathbf{r}$ by its length to get a **unit vector** $\mathbf{u}$, and multiply by the force's size.
          $$\mathbf{F} = F\mathbf{u} = F\,\frac{\mathbf{r}}{r}$$
          From $(1, 0, 2)$ to $(3, 1, 0)$, the vector is $\langle 2, 1, -2\rangle$ and its length is 3. A 60 N force that way is $\langle 40, 20, -40\rangle$ N.
      - title: Direction angles
        text: |
          The **direction angles** $\alpha$, $\beta$ and $\gamma$ are measured from the positive $x$-, $y$- and $z$-axes to the force. Their cosines are the components of its unit vector, so $F_x = F\cos\alpha$, and likewise for the others. A unit vector has length 1, which ties the three together.
          $$\cos^2\alpha + \cos^2\beta + \cos^2\gamma = 1$$
          Two angles therefore fix the third cosine, except for its sign.
      - title: The dot product projects
        text: |
          Multiply matching components and add them to get the **dot product**, which reveals the angle between two vectors.
          $$\mathbf{A}\cdot\mathbf{B} = AB\cos\theta$$
          With a **unit** vector, it gives a force's component along that line, $F_\parallel = \mathbf{F}\cdot\mathbf{u}$. The part across the line completes a right triangle.
          $$F_\perp = \sqrt{F^2 - F_\parallel^2}$$
          For $\langle 10, 5, 10\rangle$ N along $\langle 0.6, 0.8, 0\rangle$, the component is $6 + 4 + 0 = 10$ N.
        figures:
          - alt: A force F makes the angle θ with a line. Its projection lies along the line, and a dashed perpendicular joins their tips.
            diagram: |
              line -0.5,0 6.5,0 gray thin
              arrow 0,0 4.5,2.6 "F" orange
              arrow 0,0 4.5,0 "F cos θ" blue mid below
              line 4.5,0 4.5,2.6 dashed gray
              angle 4,0 0,0 4.5,2.6 "θ"
              height 120
    problems:
      - id: guy-wire-vector
        title: A guy wire's pull on a mast
        skill: 3
        variants:
          - {h: 6, a: 2, b: -3, T: 1400}
          - {h: 12, a: -4, b: 3, T: 650}
          - {h: 8, a: 4, b: 1, T: 810}
        let:
          r: '[a, b, -h]'
          L: norm(r)
        prompt: |
          A guy wire runs from the top of a mast at A $(0, 0, @{h})$ to an anchor at B $(@{a}, @{b}, 0)$, in meters. Its tension is @{T} N. What force does it exert on the **mast**, in newtons?
        choice:
          show: '$@{vec(round(it))}$'
          right: {value: T * r / L}
          wrong:
            - value: -T * r / L
              why: That points from B to A, so it is the wire's pull on the anchor.
            - value: T * [a, b, h] / L
              why: That takes the height as a positive component, but the wire runs down from the top of the mast.
            - value: T * r / (abs(a) + abs(b) + h)
              why: That divides by the sum of the three distances. The wire's length is the square root of the sum of their squares.
        verify: near(norm(answer), T) and norm([0, 0, h] + answer * h / abs(answer[3]) - [a, b, 0]) < 1e-6
        steps:
          - title: Find a vector in the direction of the pull
            text: |
              The wire pulls A toward B, so subtract A's coordinates from B's.
              $$\mathbf{r} = @{vec(r)}\ \text{m}$$
          - title: Find the wire's length
            text: |
              It is the diagonal of a box with those three sides.
              $$\sqrt{@{a^2} + @{b^2} + @{h^2}} = @{L}\ \text{m}$$
          - title: Scale the vector to the tension
            text: |
              Each meter of $\mathbf{r}$ stands for $@{T}/@{L} = @{T / L}$ N.
              $$\mathbf{F} = @{vec(T * r / L)}\ \text{N}$$
        takeaway: A cable's force points from the body that it acts on toward the cable's other end.
      - id: third-direction-angle
        title: A force from two direction angles
        skill: 3
        variants:
          - {F: 500, a: 60, b: 50}
          - {F: 800, a: 70, b: 120}
          - {F: 350, a: 45, b: 65}
        let:
          q: 1 - cosd(a)^2 - cosd(b)^2
        prompt: |
          A force of @{F} N makes an angle of @{a}° with the positive $x$-axis and @{b}° with the positive $y$-axis. The $z$-axis points up, and the force points **below** the $xy$-plane. What is its $z$-component, with its sign?
        number:
          answer: -F * sqrt(q)
          decimals: 0
          unit: N
          slips:
            - value: F * sqrt(q)
              why: That takes the positive square root, which belongs to a force that points above the plane.
            - value: -F * q
              why: That multiplies by the square of the cosine. Its square root is still to be taken.
        verify: answer < 0 and near(acosd(F * cosd(a) / norm([F * cosd(a), F * cosd(b), answer])), a)
        steps:
          - title: Find the two known parts of the unit vector
            text: |
              They are the cosines of the given angles, $@{fix(cosd(a), 4)}$ and $@{fix(cosd(b), 4)}$. Their squares are @{fix(cosd(a)^2, 4)} and @{fix(cosd(b)^2, 4)}.
          - title: Give the unit vector a length of one
            text: |
              The three squares add to 1, so $\cos^2\gamma$ is
              $$1 - @{fix(cosd(a)^2, 4)} - @{fix(cosd(b)^2, 4)} = @{fix(q, 4)}$$
          - title: Choose the root and scale it
            text: |
              The force points downward, so the cosine is negative.
              $$F_z = -@{F}\sqrt{@{fix(q, 4)}} \approx @{fix(-F * sqrt(q), 0)}\ \text{N}$$
        takeaway: Two direction angles fix the size of the third component, and the geometry must supply its sign.
      - id: angle-between-two-stays
        title: The angle between two stays
        skill: 4
        variants:
          - {h: 6, B: [3, 2], C: [-2, 9]}
          - {h: 4, B: [4, 2], C: [-1, 8]}
          - {h: 12, B: [3, 4], C: [-9, -8]}
        let:
          p: '[B[1], B[2], -h]'
          q: '[C[1], C[2], -h]'
          c: dot(p, q) / norm(p) / norm(q)
        prompt: |
          Two stays leave the top of a pole at A $(0, 0, @{h})$. They are anchored at B $(@{B[1]}, @{B[2]}, 0)$ and C $(@{C[1]}, @{C[2]}, 0)$, in meters. What is the angle between the stays at A?
        number:
          answer: acosd(c)
          decimals: 1
          unit: °
          slips:
            - value: acosd(dot(B, C) / norm(B) / norm(C))
              why: That uses the anchors' coordinates as the vectors, which gives the angle on the ground at the foot of the pole.
            - value: 180 - acosd(c)
              why: That has one vector pointing toward A and the other away. Both must start at the corner of the angle.
        verify: s = h^2 + sum(B .^ 2); t = h^2 + sum(C .^ 2); near(sum((B - C) .^ 2), s + t - 2 * sqrt(s * t) * cosd(answer))
        steps:
          - title: Write both stays as vectors from their common point
            text: |
              Subtract A from each anchor.
              $$\begin{aligned} \mathbf{r}_{AB} &= @{vec(p)} \\ \mathbf{r}_{AC} &= @{vec(q)} \end{aligned}$$
              Their lengths are @{norm(p)} m and @{norm(q)} m.
          - title: Take the dot product
            text: |
              Both stays run downward, so the vertical term is positive.
              $$@{B[1] * C[1]} @{signed(B[2] * C[2])} + @{h^2} = @{dot(p, q)}$$
          - title: Divide out the lengths
            text: |
              What remains depends only on the two directions.
              $$\cos\theta = \frac{@{dot(p, q)}}{(@{norm(p)})(@{norm(q)})} \approx @{fix(c, 4)}$$
              So the angle is @{fix(acosd(c), 1)}°.
        takeaway: To find an angle in space, dot two vectors that both start at its corner.
      - id: force-across-a-strut
        title: The part of a force that bends a strut
        skill: 4
        kind: chain
        variants:
          - {r: [2, 1, 2], F: [50, 20, -15]}
          - {r: [2, 3, 6], F: [40, -20, 90]}
          - {r: [4, 4, 2], F: [-10, 70, 30]}
        let:
          L: norm(r)
          p: dot(F, r) / L
          S: dot(F, F)
        prompt: |
          A straight strut runs from the origin to A $(@{r[1]}, @{r[2]}, @{r[3]})$, in meters. A force $@{vec(F)}$ N acts at A. How large is the component of the force that is **perpendicular** to the strut?
        number:
          answer: sqrt(S - p^2)
          decimals: 1
          unit: N
          slips:
            - value: p
              why: That is the component along the strut, which stretches it.
            - value: sqrt(S) - p
              why: That subtracts the sizes. The two components are at right angles, so it is their squares that subtract.
        verify: near(answer * norm(r), norm(cross(r, F)))
        steps:
          - title: Find the component along the strut
            text: |
              Dot the force with the strut's vector, and divide by the strut's length of @{L} m.
              $$\frac{@{F[1] * r[1]} @{signed(F[2] * r[2])} @{signed(F[3] * r[3])}}{@{L}} = @{p}\ \text{N}$$
          - title: Find the square of the whole force
            text: |
              The whole force is the hypotenuse for its parallel and perpendicular parts.
              $$@{F[1]^2} + @{F[2]^2} + @{F[3]^2} = @{S}$$
          - title: Solve for the other leg
            text: |
              Take away the square of the parallel part.
              $$F_\perp = \sqrt{@{S} - @{p}^2} \approx @{fix(sqrt(S - p^2), 1)}\ \text{N}$$
        takeaway: Project a force onto a line first, and get the perpendicular part from the right triangle.
      - id: cord-drags-a-collar
        title: Dragging a collar along a rod
        skill: 4
        kind: chain
        variants:
          - {A: [2, 2, 1], B: [4, 5, 7], Q: 160}
          - {A: [1, 2, 2], B: [7, 0, 5], Q: 120}
          - {A: [2, 3, 6], B: [6, 7, 8], Q: 320}
        let:
          r: B - A
          L: norm(r)
          n: norm(A)
          c: dot(r, A) / L / n
        prompt: |
          A collar is at A $(@{A[1]}, @{A[2]}, @{A[3]})$ on a straight rod that passes through the origin. A cord pulls it toward B $(@{B[1]}, @{B[2]}, @{B[3]})$. Coordinates are in meters. What tension gives a component of @{Q} N along the rod?
        number:
          answer: Q / c
          decimals: 0
          unit: N
          slips:
            - value: Q * c
              why: That projects @{Q} N onto the cord. It is the tension that is projected, so it must exceed its component.
            - value: Q * norm(B) * n / dot(A, B)
              why: That takes B's coordinates as the cord's direction, but the cord starts at A and not at the origin.
        verify: near(-answer * slope(len(s) = norm(B - A - s * A / norm(A)), 0), Q, 1e-4)
        steps:
          - title: Write a vector along the cord and one along the rod
            text: |
              From A to B is $@{vec(r)}$, with a length of @{L} m. From the origin to A is $@{vec(A)}$, with a length of @{n} m.
          - title: Find the share of the tension that acts along the rod
            text: |
              That share is the cosine of the angle between the two vectors.
              $$\cos\theta = \frac{@{r[1] * A[1]} @{signed(r[2] * A[2])} @{signed(r[3] * A[3])}}{(@{L})(@{n})} = @{frac(c)}$$
          - title: Work back to the tension
            text: |
              The component is $T\cos\theta$, so divide by the cosine.
              $$T = @{Q} \times @{frac(1 / c)} = @{fix(Q / c, 0)}\ \text{N}$$
        takeaway: The dot product of two unit vectors is the fraction of a force along one that acts along the other.
  - id: particles-at-rest
    title: Particles at Rest
    cards:
      - title: Isolate the point where forces meet
        text: |
          A knot, ring or small pulley can be treated as a **particle**. It stays at rest when the forces on it add to zero.
          $$\sum F_x = 0 \qquad \sum F_y = 0$$
          Draw it alone, with each cable pulling **away** from it. Here only the slanted cable can hold up the 60 N load, so $T\sin 30^\circ = 60$ and $T$ is 120 N. The level cable balances the sideways pull, $120\cos 30^\circ \approx 104$ N.
        figures:
          - alt: A knot is pulled down by 60 N, left by a level cable H, and up and right by a tension T at 30° above the horizontal.
            diagram: |
              line 0,0 3.5,0 dashed gray
              arrow 0,0 3.6<30 "T" blue
              arrow 0,0 -3.1,0 "H" blue
              arrow 0,0 0,-1.8 "60 N" orange
              angle 3,0 0,0 3<30 "30°"
              point 0,0
              height 140
      - title: Springs and pulleys
        text: |
          A linear spring of **stiffness** $k$ pulls in proportion to its stretch, which is its present length $L$ minus its unstretched length $L_0$.
          $$F = k(L - L_0)$$
          With $k = 500$ N/m, a pull of 100 N stretches it by 0.2 m.

          A cable that runs over a **frictionless pulley** has the same tension on both sides. Cables that are tied to a knot are separate, and their tensions usually differ.
      - title: Three equations in space
        text: |
          In three dimensions, the $x$-, $y$- and $z$-components each add to zero, so three unknowns can be found. Write each tension times its unit vector, and start with the equation that holds the fewest unknowns.

          Symmetry can save work. Four equal cables, each 5 m long and rising 4 m, share an 800 N load. Each lifts 200 N, which is $\tfrac45$ of its tension, so each tension is 250 N.
    problems:
      - id: lamp-on-two-cables
        title: A lamp on two cables
        skill: 5
        variants:
          - {m: 20, a: 30, b: 50}
          - {m: 35, a: 55, b: 25}
          - {m: 12, a: 20, b: 40}
        let:
          W: 9.81 * m
          r: cosd(a) / cosd(b)
          k: sind(a) + r * sind(b)
        prompt: |
          A lamp of mass @{m} kg hangs from a knot at A, which is held by two light cables. AB is @{a}° above the horizontal and AC is @{b}° above it. What is the tension in **AB**? Use $g = 9.81\ \text{m/s}^2$.
        figures:
          - alt: From knot A, cable AB rises to the left at @{a}° and cable AC rises to the right at @{b}°. The lamp hangs below A.
            diagram: |
              line -3.5,0 3.5,0 dashed gray
              line 4<@{180 - a} 0,0 4<@{b} blue
              line 0,0 0,-1.2 blue
              block 0,-1.7 1.8 1 "@{m} kg"
              angle 4<@{180 - a} 0,0 -3,0 "@{a}°"
              angle 3,0 0,0 4<@{b} "@{b}°"
              point 4<@{180 - a} "B" above
              point 4<@{b} "C" above
              point 0,0 "A" below-left
        number:
          answer: W / k
          decimals: 0
          unit: N
          slips:
            - value: W / (2 * sind(a))
              why: That has each cable lifting half of the weight, which is true only when their angles are equal.
            - value: r * W / k
              why: That is the tension in AC.
            - value: m / k
              why: That uses the mass as the load. The weight is the mass times $g$.
        verify: near(arg(9.81i * m - polar(answer, 180 - a)), b * pi / 180)
        steps:
          - title: Balance the knot horizontally
            text: |
              The weight has no sideways part, so the cables' sideways pulls match.
              $$T_C = T_B\,\frac{\cos @{a}^\circ}{\cos @{b}^\circ} \approx @{fix(r, 4)}\,T_B$$
          - title: Balance it vertically
            text: |
              Together the cables lift the weight, $(@{m})(9.81) = @{W}$ N.
              $$T_B\sin @{a}^\circ + T_C\sin @{b}^\circ = @{W}$$
          - title: Substitute and solve
            text: |
              Replacing $T_C$ makes the second term $@{fix(r * sind(b), 4)}\,T_B$. In newtons,
              $$T_B = \frac{@{W}}{@{fix(sind(a), 4)} + @{fix(r * sind(b), 4)}} \approx @{fix(W / k, 0)}$$
        takeaway: Two cables at a knot have equal horizontal pulls, so the steeper one has the greater tension.
      - id: ring-on-three-slings
        title: Lifting a ring with three slings
        skill: 6
        variants:
          - {W: 1800, D: 1.2, L: 1.0}
          - {W: 2700, D: 1.0, L: 1.3}
          - {W: 1500, D: 2.4, L: 1.5}
        let:
          h: sqrt(L^2 - D^2 / 4)
          T: W / 3 * L / h
        prompt: |
          A uniform steel ring weighs @{W} N and has a **diameter** of @{D} m. It hangs level from one hook on three light slings, each @{L} m long, that are equally spaced around it. What is the tension in each sling?
        choice:
          show: '@{fix(it, 0)} N'
          right: {value: T}
          wrong:
            - value: W / 3
              why: That is only the vertical component. A slanted sling also pulls inward.
            - value: W / 3 * h / L
              why: That multiplies by the cosine in place of dividing. A tension cannot be less than its own vertical component.
            - value: W / 3 * L / (D / 2)
              why: That uses the radius, which sets the horizontal component. The vertical one goes with the hook's height.
        verify: 'z = root(g(s) = norm([D / 2, s]) - L, 0, L); S = sumOf(f(k) = answer * z / norm([D / 2 * cosd(120 * k), D / 2 * sind(120 * k), z]), 1, 3); near(S, W)'
        steps:
          - title: Find the height of the hook above the ring
            text: |
              The hook is over the center, so each sling is the hypotenuse on a radius of @{D / 2} m.
              $$h = \sqrt{@{L}^2 - @{D / 2}^2} = @{h}\ \text{m}$$
          - title: Share the weight by symmetry
            text: |
              The three inward pulls cancel only if the tensions are equal. Each sling then lifts $@{W}/3 = @{W / 3}$ N.
          - title: Go from the vertical component to the tension
            text: |
              They are in the same ratio as the sling's rise and length.
              $$T = @{W / 3} \times \frac{@{L}}{@{h}} \approx @{fix(T, 0)}\ \text{N}$$
        takeaway: The flatter a sling is, the more its tension exceeds its share of the weight.
      - id: spring-holds-a-load-aside
        title: A spring holds a load aside
        skill: 5
        kind: chain
        variants:
          - {W: 240, a: 50, k: 2000, L: 600}
          - {W: 150, a: 35, k: 1200, L: 750}
          - {W: 400, a: 60, k: 1500, L: 500}
        let:
          T: W / sind(a)
          F: W / tand(a)
          s: 1000 * F / k
        prompt: |
          A load of @{W} N hangs from a ring. The ring is held by a cable at @{a}° above the horizontal, and by a horizontal spring of stiffness @{k} N/m. The spring is now @{L} mm long. What is its **unstretched** length, in millimeters?
        figures:
          - alt: A level spring runs from a wall on the left to a ring. A cable rises to the right from the ring at @{a}°, and @{W} N pulls the ring down.
            diagram: |
              ground -4,-1 -4,1 left
              spring -4,0 0,0 "@{L} mm"
              line 0,0 3,0 dashed gray
              line 0,0 3.6<@{a} blue
              point 3.6<@{a}
              angle 3,0 0,0 3<@{a} "@{a}°"
              arrow 0,0 0,-1.8 "@{W} N" orange
              point 0,0 open
              height 180
        number:
          answer: L - s
          decimals: 0
          unit: mm
          slips:
            - value: s
              why: That is the stretch. It must be taken from the present length.
            - value: L - 1000 * W / k
              why: That puts the whole weight on the spring, which balances only the cable's horizontal pull.
            - value: L + s
              why: That treats the spring as compressed. The cable pulls the ring away from the wall, so the spring is stretched.
        verify: near(atan2d(W, k * (L - answer) / 1000), a)
        steps:
          - title: Start with the direction that has one unknown
            text: |
              The spring is level, so the cable alone holds up the load.
              $$T = \frac{@{W}}{\sin @{a}^\circ} \approx @{fix(T, 1)}\ \text{N}$$
          - title: Find the force in the spring
            text: |
              It balances the cable's horizontal pull.
              $$F = @{fix(T, 1)}\cos @{a}^\circ \approx @{fix(F, 1)}\ \text{N}$$
          - title: Remove the stretch from the length
            text: |
              The stretch is the force over the stiffness.
              $$\frac{@{fix(F, 1)}}{@{k}} \approx @{fix(s / 1000, 3)}\ \text{m}$$
              Without it, the spring is $@{L} - @{fix(s, 0)} = @{fix(L - s, 0)}$ mm long.
        takeaway: Equilibrium gives a spring's force, and the stiffness then gives its change in length.
      - id: pulley-on-a-slack-cable
        title: A pulley settles on a slack cable
        skill: 5
        kind: chain
        variants:
          - {L: 10, d: 8, h: 2, W: 600}
          - {L: 13, d: 12, h: 1.5, W: 400}
          - {L: 17, d: 15, h: 3, W: 800}
        let:
          v: sqrt(L^2 - d^2)
          p: (v - h) / 2
        prompt: |
          A light cable @{L} m long joins supports A and B. They are @{d} m apart horizontally, and B is @{h} m higher than A. A small frictionless pulley carries a load of @{W} N and rolls along the cable until it is at rest. What is the tension in the cable?
        figures:
          - alt: A cable dips from A to a loaded pulley and rises to B. B is @{d} m to the right of A and @{h} m higher.
            diagram: |
              point P @{p * d / v},@{-p} hidden
              line 0,0 P @{d},@{h} blue
              line 0,0 @{d},0 "@{d} m" above dashed gray
              dim @{d},0 @{d},@{h} "@{h} m" right
              pulley P+0,@{d / 30} @{d / 32}
              arrow P P+0,@{-d / 5} "@{W} N" orange
              point 0,0 "A" left
              point @{d},@{h} "B" above
        number:
          answer: W * L / (2 * v)
          decimals: 0
          unit: N
          slips:
            - value: W / 2
              why: That is the vertical component on each side, and would be the tension only if both sides were vertical.
            - value: W * L / (2 * d)
              why: That uses the cosine of the slope for the vertical components. They need the sine.
            - value: W * L / v
              why: That has one side of the cable holding the whole load. Both sides pull up on the pulley.
        verify: 'low(s) = (h - sqrt(s^2 - d^2)) / 2; near(answer, -W * slope(low, L), 1e-4)'
        steps:
          - title: Ask what the pulley implies about the two slopes
            text: |
              The tension is the same on both sides. Their horizontal pulls can then cancel only if both sides make the **same** angle $\theta$ with the horizontal.
          - title: Get that angle from the cable's length
            text: |
              Each side spans its own length times $\cos\theta$, and together they span @{d} m. The difference in height does not enter.
              $$\cos\theta = \frac{@{d}}{@{L}}$$
              $$\sin\theta = \frac{\sqrt{@{L}^2 - @{d}^2}}{@{L}} = \frac{@{v}}{@{L}}$$
          - title: Balance the pulley vertically
            text: |
              Both sides lift, so $2T\sin\theta = @{W}$ N.
              $$T = \frac{@{W}}{2} \times \frac{@{L}}{@{v}} = @{W * L / (2 * v)}\ \text{N}$$
        takeaway: A free pulley under a hanging load settles where the two sides of its cable slope equally.
      - id: three-cables-in-space
        title: A crate on three unequal cables
        skill: 6
        kind: chain
        variants:
          - {h: 12, b: 9, c: 5, p: 3, q: 4, W: 1280}
          - {h: 6, b: 8, c: 2.5, p: 2, q: 3, W: 1470}
          - {h: 4, b: 3, c: 3, p: 2, q: 4, W: 900}
        let:
          L: norm([p, q, h])
          n: 1 + p / b + q / c
          t: W / h / n
        prompt: |
          A crate that weighs @{W} N hangs from a ring at the origin, with $z$ up. Three light cables run from the ring to these points on a ceiling, in meters. What is the tension in the cable to **D**?

          | Point | $x$ | $y$ | $z$ |
          |---|---|---|---|
          | B | @{b} | 0 | @{h} |
          | C | 0 | @{c} | @{h} |
          | D | $-@{p}$ | $-@{q}$ | @{h} |
        number:
          answer: t * L
          decimals: 0
          unit: N
          slips:
            - value: t * h
              why: That is only the vertical component of the cable's force.
            - value: t
              why: That is the tension per meter of cable. It must still be multiplied by the cable's length.
            - value: W * L / h
              why: That has this cable lifting the whole crate, but the other two also pull upward.
        verify: U(v) = v / norm(v); M = transpose([U([b, 0, h]), U([0, c, h]), U([-p, -q, h])]); T = inv(M) * [0, 0, W]; near(answer, T[3])
        steps:
          - title: Write each force as a multiple of its cable's vector
            text: |
              Let $t$ be a cable's tension divided by its length. Its force is then $t$ times its row of the table, which keeps square roots out of the equations.
          - title: Balance the two horizontal directions
            text: |
              Only B and D pull along $x$, and only C and D along $y$.
              $$\begin{aligned} @{b}t_B &= @{p}t_D \\ @{c}t_C &= @{q}t_D \end{aligned}$$
          - title: Balance the vertical direction
            text: |
              All three cables rise @{h} m. Replace $t_B$ and $t_C$ by their multiples of $t_D$.
              $$@{h}\left(@{frac(p / b)} + @{frac(q / c)} + 1\right)t_D = @{W}$$
              This gives $t_D = @{t}$ N/m.
          - title: Restore the cable's length
            text: |
              It is $\sqrt{@{p^2} + @{q^2} + @{h^2}} = @{L}$ m long.
              $$T_D = (@{t})(@{L}) = @{t * L}\ \text{N}$$
        takeaway: Use the horizontal equations to tie the tensions together, and the vertical one to fix their scale.
