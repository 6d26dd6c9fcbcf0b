skills:
  - Find the moment of a force about a point in a plane
  - Find a moment vector with the cross product
  - Find the moment of a force about an axis
  - Add couples to find their resultant moment
  - Reduce a system of forces to an equivalent force and couple
  - Find the size and position of a distributed load's resultant
lessons:
  - id: moment-about-a-point
    title: The Moment About a Point
    cards:
      - title: Force times lever arm
        text: |
          A **moment** measures how strongly a force tends to turn a body about a point. The **lever arm** $d$ is the perpendicular distance from the point to the force's **line of action**.
          $$M = Fd = Fr\sin\theta$$
          Here $r$ runs from the point to where the force acts, and $\theta$ is the angle between $r$ and the force. We count counterclockwise moments as positive.

          A force of 80 N, at 30° to a 0.5 m handle, has a lever arm of 0.25 m and a moment of 20 N·m.
        figures:
          - alt: A force F acts at the end of a handle of length r, at the angle θ to it. The lever arm d runs from the pivot O at right angles to the force's extended line.
            diagram: |
              beam 0,0 5,0
              text 2.5,0.5 "r"
              line 5,0 7,0 dashed gray
              line 5,0 0.8,-2.425 dashed orange
              line 0,0 1.25,-2.165 "d" left green
              rightangle 0,0 1.25,-2.165 5,0
              arrow 5,0 angle=30 length=2.5 "F" orange
              angle 7,0 5,0 7,1.155 "θ"
              point 0,0 "O" above
              height 140
      - title: Let the components do the work
        text: |
          A force has the same moment as its components added together, which is **Varignon's theorem**. The vertical component has a horizontal lever arm, and the horizontal component has a vertical one. For a force that acts at $(x, y)$ from the point,
          $$M = xF_y - yF_x$$
          Take 10 N to the right and 30 N up, acting at $(2, 1)$ m. The upward part turns counterclockwise and the other turns clockwise.
          $$M = 60 - 10 = 50\ \text{N}\cdot\text{m}$$
      - title: In space, a moment is a vector
        text: |
          Let $\mathbf{r}$ run **from** the moment center **to** any point on the force's line of action. The moment is $\mathbf{M} = \mathbf{r}\times\mathbf{F}$, in that order.
          $$\begin{aligned} M_x &= r_yF_z - r_zF_y \\ M_y &= r_zF_x - r_xF_z \\ M_z &= r_xF_y - r_yF_x \end{aligned}$$
          Point your right thumb along $\mathbf{M}$, and your fingers curl the way that it turns. With $\mathbf{r} = \langle 2, 0, 0\rangle$ m and $\mathbf{F} = \langle 0, 0, -5\rangle$ N, the moment is $\langle 0, 10, 0\rangle$ N·m.
    problems:
      - id: rank-pulls-on-a-wrench
        title: Four pulls on a wrench
        skill: 1
        prompt: |
          A straight wrench grips a bolt. Each pull is listed with its size, its distance from the bolt, and its angle to the handle. All act in the plane in which the wrench turns. Order them by the size of their moment about the bolt, least first.
        order:
          - text: 300 N, 0.40 m, 0°
            why: It pulls along the handle, so its line passes through the bolt and it has no moment.
          - text: 200 N, 0.30 m, 30°
            why: The shallow angle halves its lever arm to 0.15 m, which gives 30 N·m.
          - text: 180 N, 0.20 m, 90°
            why: It is close to the bolt, but the whole distance is lever arm, which gives 36 N·m.
          - text: 120 N, 0.40 m, 120°
            why: It is the weakest pull, but its lever arm of about 0.35 m gives about 42 N·m.
        verify: M(F, r, t) = norm(cross([r, 0, 0], [F * cosd(t), F * sind(t), 0])); M(300, 0.4, 0) < M(200, 0.3, 30) and M(200, 0.3, 30) < M(180, 0.2, 90) and M(180, 0.2, 90) < M(120, 0.4, 120)
        steps:
          - title: Decide which part of each pull turns the bolt
            text: |
              Only the component across the handle does, and that is $F\sin\theta$. The pull at 0° has none.
          - title: Multiply that part by the distance
            text: |
              In N·m, the other three give
              $$\begin{aligned} 200(0.30)\sin 30^\circ &= 30 \\ 180(0.20)\sin 90^\circ &= 36 \\ 120(0.40)\sin 120^\circ &\approx 41.6 \end{aligned}$$
          - title: Rank the moments
            text: |
              They grow down that list, even though the forces shrink.
        takeaway: A moment depends on how far the line of action misses the point, as much as on the force.
      - id: force-on-a-bent-post
        title: A slanted force on a bent post
        skill: 1
        variants:
          - {F: 400, t: 30, a: 1.5, h: 2}
          - {F: 250, t: 60, a: 2, h: 1.2}
          - {F: 600, t: 20, a: 1.6, h: 1.5}
        let:
          X: F * cosd(t)
          Y: F * sind(t)
        prompt: |
          A force of @{F} N acts at the tip of a bent post, at @{t}° above the horizontal. What is its moment about the base O? Take counterclockwise as positive.
        figures:
          - alt: A post rises @{h} m from O, and its arm reaches @{a} m to the right. At the tip, @{F} N acts up and to the right, at @{t}° to the horizontal.
            diagram: |
              point T @{a},@{h} hidden
              beam 0,0 0,@{h} T
              fixed 0,0 "O" below
              line T T+1,0 dashed gray
              arrow T angle=@{t} length=1.1 "@{F} N" orange
              angle T+1,0 T T+1<@{t} "@{t}°"
              dim 0,0 0,@{h} "@{h} m" left offset=26
              dim 0,@{h} T "@{a} m" above
        number:
          answer: a * Y - h * X
          decimals: 0
          unit: N·m
          slips:
            - value: a * Y + h * X
              why: That gives both components the same sense. A rightward force above O turns clockwise.
            - value: a * Y
              why: That leaves out the horizontal component, which has a lever arm of @{h} m.
            - value: h * Y - a * X
              why: That pairs each component with the distance parallel to it. A lever arm is perpendicular to its force.
        verify: near(answer, F * norm([a, h]) * sind(t - atan2d(h, a)))
        steps:
          - title: Split the force where it acts
            text: |
              Its own lever arm is awkward to find, but those of its components are the given lengths.
              $$\begin{aligned} @{F}\cos @{t}^\circ &\approx @{fix(X, 1)}\ \text{N} \\ @{F}\sin @{t}^\circ &\approx @{fix(Y, 1)}\ \text{N} \end{aligned}$$
          - title: Decide which way each part turns the post
            text: |
              The upward part acts @{a} m to the right of O, so it turns counterclockwise. The rightward part acts @{h} m above O, so it turns clockwise.
          - title: Add the two moments
            text: |
              In N·m,
              $$@{a}(@{fix(Y, 1)}) - @{h}(@{fix(X, 1)}) \approx @{fix(a * Y - h * X, 0)}$$
              The net effect is @{a * Y > h * X ? "counterclockwise" : "clockwise"}.
        takeaway: Find the sense of each component's moment separately, since they often oppose each other.
      - id: moment-vector-about-a-joint
        title: The moment at a pipe joint
        skill: 2
        variants:
          - {A: [1, 0, 2], B: [3, 1, 1], F: [10, -20, 30]}
          - {A: [0, 2, 1], B: [1, 4, 4], F: [20, 10, -10]}
          - {A: [2, 1, 0], B: [1, 3, 2], F: [30, 10, -20]}
        let:
          r: B - A
          M: cross(r, F)
        prompt: |
          A force $@{vec(F)}$ N acts on a pipe at B $(@{B[1]}, @{B[2]}, @{B[3]})$. What is its moment about the joint at A $(@{A[1]}, @{A[2]}, @{A[3]})$, in N·m? The axes are right-handed, and coordinates are in meters.
        choice:
          show: '$@{vec(it)}$'
          right: {value: M}
          wrong:
            - value: -M
              why: That is $\mathbf{F}\times\mathbf{r}$, or has $\mathbf{r}$ running from B to A. Either one reverses every sign.
            - value: cross(B, F)
              why: That uses B's coordinates for $\mathbf{r}$, which gives the moment about the origin.
            - value: '[M[1], -M[2], M[3]]'
              why: That misses the minus sign on the middle term of the determinant.
        verify: S = [[0, F[3], -F[2]], [-F[3], 0, F[1]], [F[2], -F[1], 0]]; norm(answer - S * (B + 0.37 * F - A)) < 1e-6
        steps:
          - title: Draw the position vector from the moment center
            text: |
              It runs from A to the force, so take B minus A.
              $$\mathbf{r} = @{vec(r)}\ \text{m}$$
          - title: Form the cross product
            text: |
              The components are $r_yF_z - r_zF_y$, then $r_zF_x - r_xF_z$, then $r_xF_y - r_yF_x$. In N·m,
              $$\begin{aligned} (@{r[2]})(@{F[3]}) - (@{r[3]})(@{F[2]}) &= @{M[1]} \\ (@{r[3]})(@{F[1]}) - (@{r[1]})(@{F[3]}) &= @{M[2]} \\ (@{r[1]})(@{F[2]}) - (@{r[2]})(@{F[1]}) &= @{M[3]} \end{aligned}$$
          - title: Check the direction
            text: |
              A moment is perpendicular to its force, so their dot product must vanish.
              $$@{M[1] * F[1]} @{signed(M[2] * F[2])} @{signed(M[3] * F[3])} = 0$$
        takeaway: The position vector runs from the moment center to the force, and comes first in the cross product.
      - id: least-force-on-a-crank
        title: The least force that turns a crank
        skill: 1
        kind: chain
        variants:
          - {a: 400, b: 300, M: 90}
          - {a: 360, b: 150, M: 78}
          - {a: 300, b: 160, M: 85}
        let:
          r: norm([a, b])
        prompt: |
          A stiff valve at O needs a moment of @{M} N·m to turn. You may push on the end A of its bent handle in **any direction** in the plane of the figure. What is the least force that turns it?
        figures:
          - alt: A handle runs @{a} mm to the right from O, and then @{b} mm up to its end A.
            diagram: |
              beam 0,0 @{a / 100},0 @{a / 100},@{b / 100}
              point 0,0 "O" left
              point @{a / 100},@{b / 100} "A" above
              dim 0,0 @{a / 100},0 "@{a} mm" below
              dim @{a / 100},0 @{a / 100},@{b / 100} "@{b} mm" right
              height 160
        number:
          answer: 1000 * M / r
          decimals: 0
          unit: N
          slips:
            - value: 1000 * M / a
              why: That pushes vertically, with a lever arm of @{a} mm. A slanted push can have a longer one.
            - value: 1000 * M / b
              why: That pushes at right angles to the last piece of the handle. What matters is the line from O to A.
        verify: turn(t) = answer * (a * sin(t) - b * cos(t)) / 1000; near(turn(argmax(turn, 0, 2 * pi)), M)
        steps:
          - title: Ask what makes the force small
            text: |
              The product $Fd$ is fixed at @{M} N·m, so the least force goes with the longest lever arm.
          - title: Find the longest possible lever arm
            text: |
              A line through A cannot miss O by more than the distance OA. It does so when the force is perpendicular to OA, whatever the handle's shape.
              $$d = \sqrt{@{a}^2 + @{b}^2} = @{r}\ \text{mm}$$
          - title: Find the force for that arm
            text: |
              Put the arm in meters to match the moment.
              $$F = \frac{@{M}}{@{r / 1000}} = @{1000 * M / r}\ \text{N}$$
        takeaway: A force turns best when it is perpendicular to the straight line from the pivot to where it acts.
      - id: cable-moment-on-a-boom
        title: A cable's moment on a boom
        skill: 2
        kind: chain
        variants:
          - {L: 6, a: 2, h: 3, T: 14}
          - {L: 4, a: 4, h: 7, T: 18}
          - {L: 8, a: 1, h: 4, T: 18}
        let:
          d: norm([a, L, h])
          F: T / d * [a, -L, h]
          M: cross([0, L, 0], F)
        prompt: |
          A boom runs from the origin O to A $(0, @{L}, 0)$. A cable with a tension of @{T} kN runs from A to a wall at B $(@{a}, 0, @{h})$. Coordinates are in meters. What is the **magnitude** of the moment about O of the cable's force on the boom?
        number:
          answer: norm(M)
          decimals: 1
          unit: kN·m
          slips:
            - value: T * L
              why: That takes the whole boom as the lever arm, but the cable is not perpendicular to it.
            - value: M[1]
              why: That is only the moment about the $x$-axis. The cable also swings the boom about the $z$-axis.
            - value: M[1] - M[3]
              why: That adds the sizes of the two components, but they are perpendicular vectors.
        verify: gap(s) = norm([s * a, L - s * L, s * h]); near(answer, T * gap(argmin(gap, 0, 1)))
        steps:
          - title: Write the cable's force as a vector
            text: |
              From A to B is $@{vec([a, -L, h])}$, which is @{d} m long. Scaling that by $@{T}/@{d}$ gives
              $$\mathbf{F} = @{vec(F)}\ \text{kN}$$
          - title: Cross the boom's vector with it
            text: |
              Here $\mathbf{r}$ has only a $y$-component, so $M_y$ is zero and one term is left in each of the others. In kN·m,
              $$\begin{aligned} M_x &= (@{L})(@{F[3]}) = @{M[1]} \\ M_z &= -(@{L})(@{F[1]}) = @{M[3]} \end{aligned}$$
          - title: Find the length of the moment vector
            text: |
              Its components combine as those of any vector do.
              $$\sqrt{@{M[1]}^2 + @{-M[3]}^2} \approx @{fix(norm(M), 1)}\ \text{kN}\cdot\text{m}$$
        takeaway: The part of a force that points along the position vector drops out of the moment.
  - id: axes-and-couples
    title: Axes and Couples
    cards:
      - title: Turning about an axis
        text: |
          A hinge or shaft lets a body turn about only one line. The **moment about that axis** is the part of the moment vector that lies along it. Take the moment about any point **on** the axis, and dot it with the axis's **unit** vector.
          $$M_\text{axis} = \mathbf{u}\cdot(\mathbf{r}\times\mathbf{F})$$
          A moment of $\langle 10, 20, 7\rangle$ N·m gives $6 + 16 = 22$ N·m about an axis along $\langle 0.6, 0.8, 0\rangle$.

          A force has no moment about an axis if it is **parallel** to the axis, or if its line **crosses** it.
      - title: A couple only turns
        text: |
          A **couple** is two equal and opposite forces on different lines. They add to no force, but they have a moment $Fd$. Here $F$ is the size of **one** force, and $d$ is the **perpendicular** distance between the lines.

          That moment is the same about every point, so it does not matter where on a rigid body a couple acts. This one gives $(40)(0.5) = 20$ N·m, counterclockwise.

          In a plane, couples add with signs. In space, they add as vectors, each along its own axis by the right-hand rule.
        figures:
          - alt: A bar 0.5 m long has 40 N acting down at its left end and 40 N acting up at its right end.
            diagram: |
              beam 0,0 5,0
              arrow 0,0 0,-1.5 "40 N" orange mid left
              arrow 5,0 5,1.5 "40 N" orange mid right
              text 2.5,0.5 "0.5 m"
              height 110
    problems:
      - id: which-force-swings-the-gate
        title: Four forces on a gate
        skill: 3
        prompt: |
          A gate is hinged along the vertical $z$-axis. It stands partly open, with its latch at $(0.8, 0.6, 1)$ in meters. Which of these forces, applied at the latch, has a moment about the hinge axis?
        choice:
          right: '$\langle 30, 40, 0\rangle$ N'
          wrong:
            - text: '$\langle 80, 60, 0\rangle$ N'
              why: It is horizontal, but it points straight away from the hinge axis, so its line crosses that axis.
            - text: '$\langle 0, 0, -90\rangle$ N'
              why: It has a moment about the origin, which strains the hinges, but it is parallel to their axis.
            - text: '$\langle -40, -30, 50\rangle$ N'
              why: Its vertical part is parallel to the axis, and its horizontal part points straight at the axis.
        steps:
          - title: Pick out the part of the moment that the hinge allows
            text: |
              The gate turns about $z$, so the latch's height and any vertical force drop out.
              $$M_z = 0.8F_y - 0.6F_x$$
          - title: See when that part vanishes
            text: |
              It is zero if $F_x$ and $F_y$ are both zero, or are in the gate's own ratio of 4 to 3. That covers 80 with 60, and $-40$ with $-30$.
          - title: Test the remaining force
            text: |
              Components of 30 N and 40 N do not line up with the gate. In N·m,
              $$0.8(40) - 0.6(30) = 14$$
        takeaway: A force that lies in one plane with an axis cannot turn a body about that axis.
      - id: two-couples-on-a-plate
        title: Two couples on a plate
        skill: 4
        variants:
          - {P: 200, Q: 150, a: 0.8, b: 0.5, t: 60}
          - {P: 120, Q: 300, a: 1.0, b: 0.6, t: 50}
          - {P: 400, Q: 100, a: 0.9, b: 0.4, t: 40}
        let:
          d: a * sind(t)
          H: 5 * b / a
        prompt: |
          A plate is @{a} m wide and @{b} m tall. Two opposite forces of @{Q} N act along its top and bottom edges. Two opposite forces of @{P} N act at the midpoints of its sides, at @{t}° to the horizontal. What is the resultant moment? Take counterclockwise as positive.
        figures:
          - alt: On a plate, @{Q} N acts rightward along the top and leftward along the bottom. At the right side, @{P} N acts up and right at @{t}°. At the left side, @{P} N acts the opposite way.
            diagram: |
              point R 5,@{H / 2} hidden
              rect 0,0 5,@{H} fill blue
              arrow 1.3,@{H} 3.7,@{H} "@{Q} N" green thick mid above
              arrow 3.7,0 1.3,0 "@{Q} N" green thick mid below
              line 0,@{H / 2} R+2,0 dashed gray
              arrow R angle=@{t} length=2.4 "@{P} N" orange
              arrow 0,@{H / 2} angle=@{180 + t} length=2.4 "@{P} N" orange
              angle R+2,0 R R+2<@{t} "@{t}°"
        number:
          answer: P * d - Q * b
          decimals: 1
          unit: N·m
          slips:
            - value: P * a - Q * b
              why: That uses the distance between the slanted forces' points of action. Their lines are closer together than that.
            - value: P * d + Q * b
              why: That gives both couples the same sense, but the pair along the edges turns clockwise.
            - value: 2 * (P * d - Q * b)
              why: That multiplies both forces of each couple by the full gap. A couple's moment is one force times the gap.
        verify: 'm(p, f) = im(conj(p - 3 - 2i) * f); near(answer, m(b * 1i, Q) + m(0, -Q) + m(a + b * 0.5i, polar(P, t)) + m(b * 0.5i, polar(P, t + 180)))'
        steps:
          - title: Find the gap between the slanted forces' lines
            text: |
              They act @{a} m apart, but the gap is measured at right angles to them.
              $$d = @{a}\sin @{t}^\circ \approx @{fix(d, 4)}\ \text{m}$$
          - title: Give each couple its sense
            text: |
              The slanted pair lifts the right side and lowers the left, which is counterclockwise. The other pair drags the top to the right, which is clockwise, across a gap of @{b} m.
          - title: Add the two couples
            text: |
              No moment center is needed. In N·m,
              $$@{P}(@{fix(d, 4)}) - @{Q}(@{b}) \approx @{fix(P * d - Q * b, 1)}$$
        takeaway: A couple's moment uses the perpendicular gap between its two lines of action.
      - id: torques-on-a-gearbox
        title: Three couples on a gearbox
        skill: 4
        kind: chain
        variants:
          - {A: 50, B: 40, F: 100, d: 0.2}
          - {A: 30, B: 120, F: 200, d: 0.4}
          - {A: 110, B: 150, F: 120, d: 0.25}
        let:
          X: A - F * d
        prompt: |
          Two shafts apply couples of $\langle @{A}, 0, 0\rangle$ and $\langle 0, @{B}, 0\rangle$ N·m to a gearbox. A force of @{F} N also acts on it in the $+z$ direction at the origin, and another of @{F} N in the $-z$ direction at $(0, @{d}, 0)$ m. The axes are right-handed. What is the magnitude of the resultant couple?
        choice:
          show: '@{fix(it, 0)} N·m'
          right: {value: 'norm([X, B])'}
          wrong:
            - value: norm([A + F * d, B])
              why: That points the third couple along $+x$. A force toward $-z$ on the positive $y$-axis turns about $-x$.
            - value: norm([A, B, F * d])
              why: That points the third couple along $z$, like its forces. A couple's vector is perpendicular to their plane.
            - value: A + B + F * d
              why: That adds the three sizes, which would need all three vectors to point the same way.
        verify: near(answer, norm([A, B, 0] + cross([1, 2, 3], [0, 0, F]) + cross([1, 2 + d, 3], [0, 0, -F])))
        steps:
          - title: Turn the two forces into a moment vector
            text: |
              They form a couple, so take moments about the origin, where one of them has none. The other gives only an $x$-component, $r_yF_z$.
              $$(@{d})(-@{F}) = @{-F * d}\ \text{N}\cdot\text{m}$$
          - title: Add the couples axis by axis
            text: |
              Along $x$, the total is $@{A} - @{F * d} = @{X}$ N·m. Along $y$, it is still @{B} N·m.
          - title: Combine the perpendicular parts
            text: |
              They are the legs of a right triangle.
              $$\sqrt{@{abs(X)}^2 + @{B}^2} = @{norm([X, B])}\ \text{N}\cdot\text{m}$$
        takeaway: Couples about different axes add as vectors, wherever on the body they act.
      - id: cord-lifts-a-hatch
        title: A cord that lifts a hatch
        skill: 3
        kind: chain
        variants:
          - {a: 0.4, b: 0.6, h: 1.2, M: 90}
          - {a: 1.2, b: 0.6, h: 1.2, M: 60}
          - {a: 0.4, b: 0.8, h: 0.8, M: 120}
        let:
          L: norm([a, b, h])
          Z: M / b
        prompt: |
          A level hatch is hinged along the $x$-axis, with $z$ up. A cord runs from its corner A $(@{a}, @{b}, 0)$ to a hook at B $(0, 0, @{h})$, in meters. To start lifting the hatch, the cord must supply @{M} N·m about the **hinge axis**. What tension does that take?
        number:
          answer: Z * L / h
          decimals: 0
          unit: N
          slips:
            - value: Z
              why: That is the vertical component that is needed. The slanted cord must pull harder to supply it.
            - value: M * L / (h * norm([a, b]))
              why: That uses the cord's whole moment about the origin, but only the part along the hinge opens the hatch.
        verify: len(t) = norm([a, b * cos(t), b * sin(t) - h]); near(-answer * slope(len, 0), M, 1e-4)
        steps:
          - title: Find which component of the pull turns the hatch
            text: |
              The $x$-component is parallel to the hinge, and the line of the $y$-component crosses it. Only $F_z$ counts, with a lever arm of @{b} m.
          - title: Find how large that component must be
            text: |
              It supplies the whole moment about the hinge.
              $$F_z = \frac{@{M}}{@{b}} = @{Z}\ \text{N}$$
          - title: Scale up to the whole tension
            text: |
              The cord rises @{h} m over a length of
              $$\sqrt{@{a}^2 + @{b}^2 + @{h}^2} = @{L}\ \text{m}$$
              $$T = @{Z} \times \frac{@{L}}{@{h}} = @{Z * L / h}\ \text{N}$$
        takeaway: For a moment about a coordinate axis, discard the components that are parallel to it or cross it.
      - id: moment-about-a-slanted-shaft
        title: The moment about a slanted shaft
        skill: 3
        kind: chain
        variants:
          - {A: [1, 0, 0], B: [3, 2, 1], C: [2, 3, 0], F: [20, 0, -60]}
          - {A: [0, 1, 0], B: [2, 4, 6], C: [3, 2, 0], F: [0, 70, 35]}
          - {A: [0, 0, 1], B: [1, 2, 3], C: [2, 1, 1], F: [-30, 30, 15]}
        let:
          r: C - A
          s: B - A
          L: norm(s)
          M: cross(r, F)
        prompt: |
          A shaft runs from A $(@{A[1]}, @{A[2]}, @{A[3]})$ to B $(@{B[1]}, @{B[2]}, @{B[3]})$. A force $@{vec(F)}$ N acts on an arm fixed to it, at C $(@{C[1]}, @{C[2]}, @{C[3]})$. Coordinates are in meters. What is the moment about the shaft? Count it as positive if its vector points from A toward B, by the right-hand rule.
        number:
          answer: dot(M, s) / L
          decimals: 0
          unit: N·m
          slips:
            - value: dot(M, s)
              why: That dots the moment with the whole vector from A to B. It must be a unit vector.
            - value: dot(cross(C, F), s) / L
              why: That measures the position of C from the origin, which is not on the shaft.
            - value: norm(M)
              why: That is the size of the whole moment about A. Part of it tries to tilt the shaft and not to spin it.
        verify: u = (B - A) / norm(B - A); near(answer, dot(F, cross(u, C - B)))
        steps:
          - title: Measure from a point on the shaft
            text: |
              Any point of it will do. From A to C,
              $$\mathbf{r} = @{vec(r)}\ \text{m}$$
          - title: Find the moment about that point
            text: |
              With $r_z = 0$, the components of $\mathbf{r}\times\mathbf{F}$, in N·m, are
              $$\begin{aligned} (@{r[2]})(@{F[3]}) &= @{M[1]} \\ -(@{r[1]})(@{F[3]}) &= @{M[2]} \\ (@{r[1]})(@{F[2]}) - (@{r[2]})(@{F[1]}) &= @{M[3]} \end{aligned}$$
          - title: Keep the part that lies along the shaft
            text: |
              From A to B is $@{vec(s)}$. Dot the moment with that, and divide by its length of @{L} m. In N·m,
              $$\frac{@{M[1] * s[1]} @{signed(M[2] * s[2])} @{signed(M[3] * s[3])}}{@{L}} = @{dot(M, s) / L}$$
        takeaway: Take the moment about any point on an axis, and project it onto the axis's unit vector.
  - id: equivalent-systems
    title: Equivalent Systems
    cards:
      - title: Same force, same moment
        text: |
          Two sets of loads on a rigid body are **equivalent** if they have the same total force, and the same total moment about one point. Any set can be replaced by its resultant force at a chosen point O, plus a couple equal to its moment about O.

          In a plane, the couple can be dropped by shifting a nonzero resultant until it supplies that moment itself. Downward loads of 2 kN at 1 m and 6 kN at 5 m equal 8 kN at
          $$\frac{2(1) + 6(5)}{8} = 4\ \text{m}$$
      - title: A spread load acts at its centroid
        text: |
          A **distributed load** $w$ is a force per length. Its resultant is the **area** under the load diagram, and acts through that area's centroid.
          $$R = \int w\,dx \qquad \bar{x} = \frac{1}{R}\int xw\,dx$$
          A rectangle acts at its middle. A triangle acts a **third** of the way from its tall end. Split other straight-sided shapes into those two.

          This load has $R = \tfrac12(3)(4) = 6$ kN, acting 2 m from the left end.
        figures:
          - alt: A load on a 3 m beam grows from zero at the left to 4 kN/m at the right.
            diagram: |
              beam 0,0 6,0
              load 0,0 6,0 ends=0,4 "" "4 kN/m"
              dim 0,0 6,0 "3 m" below
              height 120
    problems:
      - id: move-a-load-to-a-column
        title: A bracket load moved to a column
        skill: 5
        variants:
          - {P: 40, Q: 20, d: 0.3}
          - {P: 90, Q: 30, d: 0.4}
          - {P: 50, Q: 25, d: 0.2}
        prompt: |
          A column carries @{P} kN along its centerline, and @{Q} kN on a bracket @{d} m to the right of that line. Which downward force at O, together with which couple, is equivalent to these two loads?
        figures:
          - alt: A load of @{P} kN pushes down on the top of a column at O. A load of @{Q} kN pushes down on a bracket @{d} m to the right of O.
            diagram: |
              beam 0,-2.5 0,0 3,0
              fixed 0,-2.5 below
              arrow 0,1.8 0,0.15 "@{P} kN" orange tail
              arrow 3,1.4 3,0.15 "@{Q} kN" orange tail
              point 0,0 "O" left
              dim 0,0 3,0 "@{d} m" below
              height 170
        choice:
          show: '@{it[1]} kN, @{abs(it[2])} kN·m @{it[2] > 0 ? "counterclockwise" : "clockwise"}'
          right: {value: '[P + Q, -Q * d]'}
          wrong:
            - value: '[P + Q, Q * d]'
              why: That couple would balance the bracket load's moment. An equivalent system must reproduce it.
            - value: '[P + Q, -(P + Q) * d]'
              why: That gives both loads the bracket's lever arm, but the @{P} kN load already passes through O.
            - value: '[P, -Q * d]'
              why: That swaps the bracket load for a couple alone. A couple has no net force, so the load must come along too.
        verify: near(answer[2] + 2 * answer[1], 2 * P + (2 - d) * Q) and near(answer[2] + 5 * answer[1], 5 * P + (5 - d) * Q)
        steps:
          - title: Match the total force
            text: |
              Moving a force does not change how hard it pushes, so O takes $@{P} + @{Q} = @{P + Q}$ kN.
          - title: Find the loads' moment about O
            text: |
              Only the bracket load misses O. It pushes down on the right, which is clockwise.
              $$(@{Q})(@{d}) = @{Q * d}\ \text{kN}\cdot\text{m}$$
          - title: Let a couple supply that moment
            text: |
              A force at O has no moment about O, so the couple must be the whole @{Q * d} kN·m, in the same clockwise sense.
        takeaway: When you move a force off its line of action, add a couple equal to its original moment about the new point.
      - id: trapezoid-resultant
        title: Where a tapered load acts
        skill: 6
        variants:
          - {p: 2, q: 8, L: 6}
          - {p: 3, q: 11, L: 4.5}
          - {p: 1, q: 5, L: 9}
        let:
          R1: p * L
          R2: (q - p) * L / 2
          X: (R1 * L / 2 + R2 * 2 * L / 3) / (R1 + R2)
        prompt: |
          The load on a @{L} m beam grows steadily from @{p} kN/m at end A to @{q} kN/m at end B. How far from A does its resultant act?
        figures:
          - alt: A trapezoidal load rises from @{p} kN/m at A to @{q} kN/m at B, over @{L} m.
            diagram: |
              beam 0,0 8,0
              pin 0,0 "A"
              roller 8,0 "B"
              load 0,0 8,0 ends=@{p},@{q} "@{p} kN/m" "@{q} kN/m"
              dim 0,0 8,0 "@{L} m" below offset=40
        number:
          answer: X
          decimals: 2
          unit: m
          slips:
            - value: 2 * L / 3
              why: That is the position for a triangle, but this load does not start from zero.
            - value: L - X
              why: That puts the triangular part a third of the way from A. It acts nearer its tall end.
            - value: L / 2
              why: The resultant is at midspan only for a symmetric load. This one is heavier toward B.
        verify: w(s) = p + (q - p) * s / L; near(integrate(f(s) = (answer - s) * w(s), 0, answer), integrate(g(s) = (s - answer) * w(s), answer, L))
        steps:
          - title: Split the load into two simple shapes
            text: |
              A rectangle of height @{p} kN/m lies under a triangle that adds up to @{q - p} kN/m.
              $$\begin{aligned} (@{p})(@{L}) &= @{R1}\ \text{kN} \\ \tfrac12(@{q - p})(@{L}) &= @{R2}\ \text{kN} \end{aligned}$$
          - title: Place each part
            text: |
              The rectangle acts at midspan, @{L / 2} m from A. The triangle acts two thirds of the way toward its tall end, at @{2 * L / 3} m.
          - title: Give the total the same moment about A
            text: |
              Divide the two parts' moment by their sum. In meters,
              $$\frac{@{R1}(@{L / 2}) + @{R2}(@{2 * L / 3})}{@{R1 + R2}} \approx @{fix(X, 2)}$$
        takeaway: Treat a trapezoidal load as a rectangle plus a triangle, each acting at its own centroid.
      - id: single-force-with-a-couple
        title: One force for two loads and a couple
        skill: 5
        kind: chain
        variants:
          - {P: 10, a: 2, Q: 4, b: 6, C: 22}
          - {P: 12, a: 3, Q: 4, b: 8, C: 16}
          - {P: 9, a: 2, Q: 5, b: 5, C: 25}
        let:
          M: P * a - Q * b + C
        prompt: |
          A bar carries a downward force of @{P} kN, an upward force of @{Q} kN and a clockwise couple of @{C} kN·m. They are to be replaced by **one force**, with no couple. How far to the right of A must it act?
        figures:
          - alt: On a bar, @{P} kN acts down at @{a} m from the left end A, and @{Q} kN acts up at @{b} m from A. A clockwise couple of @{C} kN·m acts between them.
            diagram: |
              beam 0,0 8,0
              point 0,0 "A" left
              arrow @{8 * a / b},2 @{8 * a / b},0.1 "@{P} kN" orange tail
              arrow 8,0.1 8,1.8 "@{Q} kN" orange
              moment 5.5,0 "@{C} kN·m" cw
              dim 0,0 @{8 * a / b},0 "@{a} m" below offset=34
              dim @{8 * a / b},0 8,0 "@{b - a} m" below offset=34
        number:
          answer: M / (P - Q)
          decimals: 2
          unit: m
          slips:
            - value: (M - C) / (P - Q)
              why: That leaves out the couple. It adds no force, but it does add to the moment about A.
            - value: (P * a + Q * b + C) / (P + Q)
              why: That treats both forces as downward.
            - value: (M - 2 * C) / (P - Q)
              why: That sets the couple against the downward load, but both turn clockwise about A.
        verify: near((P - Q) * (20 - answer), P * (20 - a) - Q * (20 - b) - C)
        steps:
          - title: Find the size of the single force
            text: |
              The couple contributes nothing here, so it is $@{P} - @{Q} = @{P - Q}$ kN, downward.
          - title: Total the clockwise moment about A
            text: |
              The upward force is @{b} m from A and turns the other way. The couple counts in full, with no lever arm. In kN·m,
              $$@{P}(@{a}) - @{Q}(@{b}) + @{C} = @{M}$$
          - title: Place the force to give that moment
            text: |
              A downward force turns clockwise when it is to the right of A.
              $$d = \frac{@{M}}{@{P - Q}} = @{M / (P - Q)}\ \text{m}$$
        takeaway: A couple shifts the line of a resultant without changing its size or direction.
      - id: snowdrift-resultant
        title: The resultant of a snowdrift
        skill: 6
        kind: chain
        variants:
          - {p: 2, k: 0.25, L: 6}
          - {p: 2, k: 0.6, L: 3}
          - {p: 1.5, k: 0.3, L: 4}
        let:
          R: p * L + k * L^3 / 3
          M: p * L^2 / 2 + k * L^4 / 4
          q: p + k * L^2
        prompt: |
          Drifted snow loads a roof beam from $x = 0$ to $x = @{L}$ m. With $x$ in meters, the load in kN/m is
          $$w = @{p} + @{k}x^2$$
          At what value of $x$ does its resultant act?
        number:
          answer: M / R
          decimals: 2
          unit: m
          slips:
            - value: L * (p + 2 * q) / (3 * (p + q))
              why: That joins the two end values with a straight line, but the load follows a curve.
            - value: 3 * L / 4
              why: That is where the $x^2$ term acts alone. The uniform part pulls the resultant back toward the middle.
        verify: n = 400; abs(sumOf(f(j) = (p + k * ((j - 0.5) * L / n)^2) * ((j - 0.5) * L / n - answer), 1, n) / n) < 0.002
        steps:
          - title: Add up the load on every short length
            text: |
              Each length $dx$ carries $w\,dx$, so integrate from 0 to @{L} m.
              $$R = \left[@{coef(p, "x")} + \frac{@{k}x^3}{3}\right]_0^{@{L}}$$
              That is $@{p * L} + @{k * L^3 / 3} = @{R}$ kN.
          - title: Add up the moments about the left end
            text: |
              Each piece has the lever arm $x$, so integrate $xw$.
              $$M = \left[\frac{@{coef(p, "x^2")}}{2} + \frac{@{k}x^4}{4}\right]_0^{@{L}}$$
              That is $@{p * L^2 / 2} + @{k * L^4 / 4} = @{M}$ kN·m.
          - title: Find the lever arm of the total
            text: |
              It should lie past the middle, toward the deep end of the drift.
              $$\bar{x} = \frac{@{M}}{@{R}} \approx @{fix(M / R, 2)}\ \text{m}$$
        takeaway: A curved load needs one integral for its force and a second for its moment.
      - id: resultant-under-a-wall
        title: The resultant on a retaining wall
        skill: 5
        kind: chain
        variants:
          - {b: 2, h: 3, q: 18, W: 144}
          - {b: 2.4, h: 4.5, q: 24, W: 260}
          - {b: 3.6, h: 6, q: 36, W: 520}
        let:
          H: q * h / 2
          s: H * h / 3 / W
        prompt: |
          A length of uniform rectangular wall is @{b} m thick, is @{h} m tall, and weighs @{W} kN. Soil pushes horizontally on its left face, with a load that grows from zero at the top to @{q} kN/m at the base. How far from the **toe** T does the resultant of the weight and the soil load cross the base?
        figures:
          - alt: A wall is @{b} m thick and @{h} m tall. A triangular load on its left face reaches @{q} kN/m at the base. The toe T is the bottom right corner.
            diagram: |
              rect 0,0 @{b},@{h} fill blue
              load 0,0 0,@{h} ends=@{q},0 "@{q} kN/m" "" left
              point @{b},0 "T" below
              dim 0,@{h} @{b},@{h} "@{b} m" above
              dim @{b},0 @{b},@{h} "@{h} m" right
        number:
          answer: b / 2 - s
          decimals: 2
          unit: m
          slips:
            - value: b / 2 - 1.5 * s
              why: That puts the soil's force at half of the height. A triangular load acts a third of the way from its large end.
            - value: b / 2 - 2 * s
              why: That doubles the soil's moment, by dropping the half from its area or by placing it a third of the way from the top.
            - value: s
              why: That is the distance from the middle of the base, not from the toe.
        verify: near(W * (b / 2 - answer), integrate(f(y) = y * q * (1 - y / h), 0, h))
        steps:
          - title: Replace the soil load with one force
            text: |
              It is the triangle's area, and acts a third of the way up, at @{h / 3} m.
              $$\tfrac12(@{q})(@{h}) = @{H}\ \text{kN}$$
          - title: Take moments about the toe
            text: |
              The weight acts @{b / 2} m left of T and turns counterclockwise. The soil turns clockwise. In kN·m,
              $$@{W}(@{b / 2}) - @{H}(@{h / 3}) = @{W * b / 2 - H * h / 3}$$
          - title: Slide the resultant to where it crosses the base
            text: |
              There its horizontal part passes through T, so the vertical @{W} kN must give the whole moment.
              $$d = \frac{@{W * b / 2 - H * h / 3}}{@{W}} \approx @{fix(b / 2 - s, 2)}\ \text{m}$$
        takeaway: To find where a resultant crosses a line, divide its moment by its component perpendicular to that line.
