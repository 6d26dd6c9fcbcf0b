skills:
  - Relate angle, angular velocity and acceleration with calculus
  - Find the size and direction of a torque
  - Find a rotational inertia by integration
  - Use the parallel axis theorem on simple and composite bodies
  - Balance forces and torques on ladders, beams and crates
  - Apply Newton's second law to massive pulleys and pivoted bodies
lessons:
  - id: turning-and-torque
    title: Angular Motion and Torque
    cards:
      - title: The same calculus, in radians
        text: |
          $$\omega = \frac{d\theta}{dt} \qquad \alpha = \frac{d\omega}{dt} = \omega\frac{d\omega}{d\theta}$$
          A point at radius $r$ has speed $r\omega$. Its acceleration has a tangential part, $r\alpha$, and a centripetal part, $r\omega^2$.

          If $\theta = 2t^2$ in SI units, then at 1 s both $\omega$ and $\alpha$ have the value 4. A point 0.5 m from the axis accelerates at 2 m/s² along its path and 8 m/s² toward the axis.
      - title: Torque is a cross product
        text: |
          With $\vec r$ drawn **from the pivot** to where the force acts, $\vec\tau = \vec r \times \vec F$. Its size is $rF\sin\phi$. For vectors in the $xy$-plane,
          $$\tau_z = xF_y - yF_x$$
          and positive means counterclockwise. The unit vectors multiply in a cycle: $\hat{i} \times \hat{j} = \hat{k}$, $\hat{j} \times \hat{k} = \hat{i}$ and $\hat{k} \times \hat{i} = \hat{j}$. Reversing the order changes the sign.

          If a force is spread over a body, find the torque on each small piece and integrate.
        figures:
          - alt: A position arrow r runs from the pivot O. At its tip, a force F makes the angle φ with the direction of r.
            diagram: |
              point O 0,0 left
              arrow O 5,0 "r" blue mid below
              line 5,0 7.5,0 dashed gray
              arrow 5,0 6.6,2.2 "F" orange
              angle 7.5,0 5,0 6.6,2.2 "φ"
              height 110
    problems:
      - id: torque-directions
        title: Directions of four torques
        skill: 2
        prompt: |
          In a right-handed coordinate system, a force $\vec F$ acts at the position $\vec r$. Match each pair of directions to the torque about the origin.
        match:
          - left: $\vec r$ along $+y$, $\vec F$ along $+x$
            right: Along $-z$
            why: The product $\hat{j} \times \hat{i}$ runs against the cycle, so it is $-\hat{k}$.
          - left: $\vec r$ along $-x$, $\vec F$ along $-y$
            right: Along $+z$
            why: The two minus signs cancel, leaving $\hat{i} \times \hat{j}$.
          - left: $\vec r$ along $+z$, $\vec F$ along $+x$
            right: Along $+y$
            why: The product $\hat{k} \times \hat{i}$ follows the cycle.
          - left: $\vec r$ along $+y$, $\vec F$ along $-y$
            right: No torque
            why: The force's line passes through the origin, so it has no lever arm.
        verify: cross([0, 1, 0], [1, 0, 0]) * [0, 0, 1] == -1 and cross([-1, 0, 0], [0, -1, 0]) * [0, 0, 1] == 1 and cross([0, 0, 1], [1, 0, 0]) * [0, 1, 0] == 1
        steps:
          - title: Check for vectors on one line
            text: |
              A cross product of parallel or opposite vectors is zero. That settles the pair along $+y$ and $-y$.
          - title: Find the axis of each remaining torque
            text: |
              A torque is perpendicular to both vectors. The two pairs in the $xy$-plane give torques along $z$, and the other gives one along $y$.
          - title: Fix the signs with position first
            text: |
              Follow the cycle $\hat{i}$, $\hat{j}$, $\hat{k}$.
              $$\begin{aligned} \hat{j} \times \hat{i} &= -\hat{k} \\ (-\hat{i}) \times (-\hat{j}) &= \hat{k} \\ \hat{k} \times \hat{i} &= \hat{j} \end{aligned}$$
        takeaway: A torque points along the axis of the turning, and swapping position and force reverses it.
      - id: angle-before-reversing
        title: How far a rotor turns one way
        skill: 1
        variants:
          - {b: 12, c: 3}
          - {b: 18, c: 6}
          - {b: 12, c: 2}
        let:
          T: b / c
        prompt: |
          A rotor starts from rest at $t = 0$. Its angular velocity is $\omega = @{b}t - @{c}t^2$, in rad/s with $t$ in seconds. Through what angle does it turn before it reverses direction?
        number:
          answer: b * T^2 / 6
          unit: rad
          slips:
            - value: b * T^2 / 12
              why: That stops where the angular acceleration is zero. The rotor is turning fastest then.
            - value: b * T^2 / 2
              why: That keeps the starting angular acceleration of @{b} rad/s² for the whole time.
        verify: near(answer, integrate(f(t) = max(0, b * t - c * t^2), 0, 8), 0.001)
        steps:
          - title: Find when the rotor stops
            text: |
              Factor the angular velocity as $t(@{b} - @{c}t)$. It turns negative at $t = @{T}$ s.
          - title: Integrate the angular velocity
            text: |
              Measured from the starting position,
              $$\theta = @{b / 2}t^2 - @{coef(frac(c, 3), "t^3")}$$
          - title: Evaluate at the reversal
            text: |
              The rotor has turned only one way up to @{T} s.
              $$\theta = @{b * T^2 / 2} - @{c * T^3 / 3} = @{b * T^2 / 6}\ \text{rad}$$
        takeaway: A rotation reverses where the angular velocity changes sign, and the angle is its integral up to then.
      - id: torque-about-a-shifted-pivot
        title: Torque about a pivot off the origin
        skill: 2
        variants:
          - {a: 1, b: 2, c: 4, d: 4, p: 6, q: 2}
          - {a: 2, b: 1, c: 6, d: 3, p: 3, q: 5}
          - {a: 3, b: 1, c: 5, d: 6, p: 4, q: 3}
        let:
          X: c - a
          Y: d - b
        prompt: |
          A plate in the $xy$-plane is pivoted at the point $(@{a}, @{b})$. The force $(@{p}\hat{i} + @{q}\hat{j})$ N acts on it at the point $(@{c}, @{d})$. Coordinates are in meters. What is the torque about the pivot?
        choice:
          show: '$@{it}\,\hat{k}$ N·m'
          right: {value: X * q - Y * p}
          wrong:
            - value: Y * p - X * q
              why: That is $\vec F \times \vec r$. The position comes first in a torque.
            - value: c * q - d * p
              why: That is the torque about the origin, which is not where the pivot is.
            - value: X * p + Y * q
              why: That pairs matching components, as in a dot product. A torque pairs each force component with the other coordinate.
        verify: near(answer, hypot(c - a, d - b) * hypot(p, q) * sind(atan2d(q, p) - atan2d(d - b, c - a)))
        steps:
          - title: Draw the position vector from the pivot
            text: |
              Subtract the pivot's coordinates.
              $$\vec r = (@{X}\hat{i} + @{Y}\hat{j})\ \text{m}$$
          - title: Find the torque of each force component
            text: |
              The $y$-component has a lever arm of @{X} m and turns the plate counterclockwise with @{X * q} N·m. The $x$-component has a lever arm of @{Y} m and turns it clockwise with @{Y * p} N·m.
          - title: Combine them with their signs
            text: |
              Counterclockwise corresponds to $+\hat{k}$.
              $$\tau_z = @{X * q} - @{Y * p} = @{X * q - Y * p}\ \text{N}\cdot\text{m}$$
        takeaway: Measure the position from the pivot, and pair each force component with the perpendicular distance.
      - id: when-accelerations-match
        title: When two accelerations are equal
        skill: 1
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          A disk starts from rest and turns on a fixed axle through the angle $\theta = ct^@{n}$, where $c$ is a positive constant. At one later instant, a point on its rim has tangential and centripetal accelerations of equal size. Through what angle has the disk turned by then?
        choice:
          show: '$@{frac(it)}$ rad'
          right: {value: (n - 1) / n}
          wrong:
            - value: 1 / 2
              why: That uses $\omega^2 = 2\alpha\theta$, which holds only for a constant angular acceleration.
            - value: n - 1
              why: That squares the angular velocity without squaring its coefficient of @{n}.
            - value: 1 / n
              why: That takes the angular acceleration to be $\omega/t$, which is only its average.
        verify: 'A(t) = 0.4 * t^n; T = root(f(t) = A(t) - answer, 0, 10); near(slope(A, T)^2, slope(A, T, 2), 0.001)'
        steps:
          - title: Differentiate the angle twice
            text: |
              Each derivative brings down the exponent.
              $$\begin{aligned} \omega &= @{n}ct^@{n - 1} \\ \alpha &= @{n * (n - 1)}ct^@{n - 2} \end{aligned}$$
          - title: Set the two accelerations equal
            text: |
              They are $r\alpha$ and $r\omega^2$, so the radius cancels.
              $$@{n * (n - 1)}ct^@{n - 2} = @{n^2}c^2t^@{2 * n - 2}$$
          - title: Look for the angle inside the equation
            text: |
              Dividing by $@{n^2}ct^@{n - 2}$ leaves $ct^@{n}$ on the right, and that is $\theta$ itself.
              $$\theta = \frac{@{n * (n - 1)}}{@{n^2}} = @{frac(n - 1, n)}\ \text{rad}$$
        takeaway: Tangential acceleration follows the angular acceleration, while centripetal acceleration follows the square of the angular speed.
      - id: fan-slowed-by-drag
        title: The angle turned by a coasting rotor
        skill: 1
        kind: chain
        variants:
          - {w: 60, k: 0.2, n: 3}
          - {w: 80, k: 0.1, n: 4}
          - {w: 100, k: 0.5, n: 5}
        let:
          A: w * (1 - 1 / n) / k
        prompt: |
          A rotor is turning at @{w} rad/s when its motor is switched off. Its angular acceleration is then $\alpha = -k\omega$, where $k = @{k}\ \text{s}^{-1}$. Through what angle does it turn while slowing to @{w / n} rad/s?
        choice:
          show: '@{round(it)} rad'
          right: {value: A}
          wrong:
            - value: w * (1 - 1 / n^2) / (2 * k)
              why: That holds the angular acceleration at its starting value, but it fades as the rotor slows.
            - value: w / k
              why: That is the angle that the rotor approaches as it slows all the way to rest.
            - value: w * log(n) / k
              why: That multiplies the correct time by the starting angular speed, as if the rotor did not slow.
        verify: near(answer, integrate(f(t) = w * exp(-k * t), 0, log(n) / k))
        steps:
          - title: Trade time for angle
            text: |
              The question links angular speed to angle, so write $\alpha = \omega\,d\omega/d\theta$.
              $$\omega\frac{d\omega}{d\theta} = -k\omega$$
          - title: Cancel and interpret
            text: |
              This leaves $d\omega/d\theta = -k$. The rotor loses the same @{k} rad/s in every radian that it turns.
          - title: Divide the loss by that rate
            text: |
              The angular speed must fall by @{w - w / n} rad/s.
              $$\Delta\theta = \frac{@{w} - @{w / n}}{@{k}} = @{A}\ \text{rad}$$
        takeaway: A deceleration proportional to speed makes the speed fall exponentially with time but linearly with angle.
      - id: friction-torque-on-a-disk
        title: Friction under a spinning disk
        skill: 2
        kind: chain
        prompt: |
          A uniform disk of mass $M$ and radius $R$ lies flat on a level table, spinning about its vertical central axis. Its weight is spread evenly over its face, and the coefficient of kinetic friction is $\mu$. What is the size of the frictional torque about the axis?
        choice:
          right: $\tfrac23\mu MgR$
          wrong:
            - text: $\mu MgR$
              why: That puts all the friction at the rim. Most of it acts at smaller radii.
            - text: $\tfrac12\mu MgR$
              why: That uses half the radius as the average lever arm, but outer rings have more area than inner ones.
            - text: Zero
              why: The friction forces cancel as vectors, but all of them oppose the spin, so their torques add.
        verify: 'near(sumOf(f(k) = (k^2 - (k - 1)^2) / 500^2 * (k - 0.5) / 500, 1, 500), 2 / 3, 0.001) and answer == "$\tfrac23\mu MgR$"'
        steps:
          - title: Choose pieces that share a lever arm
            text: |
              Every part of a thin ring of radius $r$ and width $dr$ is equally far from the axis. Its share of the mass is its share of the area.
              $$dm = M\,\frac{2\pi r\,dr}{\pi R^2}$$
          - title: Write the torque on one ring
            text: |
              Its friction adds up to $\mu g\,dm$ in size and is everywhere along the tangent.
              $$d\tau = \frac{2\mu Mg}{R^2}\,r^2\,dr$$
          - title: Add the rings from center to rim
            text: |
              The integral of $r^2$ is $R^3/3$.
              $$\tau = \tfrac23\mu MgR$$
        takeaway: For a force spread over a body, integrate lever arm times force over pieces that share one lever arm.
  - id: rotational-inertia
    title: Rotational Inertia
    cards:
      - title: Mass times distance squared
        text: |
          $$I = \int r^2\,dm$$
          Here $r$ is the perpendicular distance to the axis. Slice a rod into lengths with $dm = \lambda\,dx$, and a disk into rings with $dm = \sigma\,2\pi r\,dr$.

          For a uniform rod about one end, $I = \lambda L^3/3$. Its mass is $M = \lambda L$, so $I = \tfrac13 ML^2$. If the density varies, find $M$ with a second integral. A uniform disk has $I = \tfrac12 MR^2$ about its central axis.
      - title: Moving the axis
        text: |
          $$I = I_\text{cm} + Md^2$$
          The two axes must be parallel, and one must pass through the **center of mass**. A uniform rod has $\tfrac{1}{12}ML^2$ about its center. Moving to an end adds $M(L/2)^2$, which gives $\tfrac13 ML^2$ again.

          Rotational inertias about the same axis add. So shift each part of a composite body to that axis and total them, subtracting any piece that has been cut out.
        figures:
          - alt: A rod with two parallel dashed axes, one through its center of mass and one through its end, a distance d apart.
            diagram: |
              beam 0,0 8,0
              line 4,-1.2 4,1.5 dashed blue
              line 0,-1.2 0,1.5 dashed orange
              text 4,1.9 "I_{cm}"
              text 0,1.9 "I"
              dim 0,-0.5 4,-0.5 "d" below
              height 120
    problems:
      - id: four-axes-of-a-hoop
        title: One hoop, four axes
        skill: 4
        prompt: |
          A thin, uniform hoop of mass $M$ and radius $R$ has $I = \tfrac12 MR^2$ about a diameter. Axes P and Q lie in the plane of the hoop. Axes S and T are perpendicular to it. Order the axes by rotational inertia, least first.
        figures:
          - alt: A hoop. Axis P is a tangent line and Q is a diameter. Axis S pierces the plane on the rim, and T pierces it at the center.
            diagram: |
              circle 0,0 2.5 thick
              line -2.5,-3 -2.5,3 dashed blue
              text -2.5,3.4 "P"
              line 0,-3 0,3 dashed blue
              text 0,3.4 "Q"
              point 2.5,0 "S" right orange
              point 0,0 "T" right orange
              height 170
        order:
          - text: Axis Q
            why: Much of the hoop lies close to a diameter, which gives only $\tfrac12 MR^2$.
          - text: Axis T
            why: Every part is a full $R$ from this axis, which gives $MR^2$.
          - text: Axis P
            why: Shifting a diameter by $R$ adds $MR^2$, for a total of $\tfrac32 MR^2$.
          - text: Axis S
            why: The same shift from the central perpendicular axis gives $2MR^2$.
        steps:
          - title: Start with the axes through the center of mass
            text: |
              Axis Q is a diameter, with $\tfrac12 MR^2$. All the mass is a distance $R$ from axis T, so that has $MR^2$.
          - title: Pair each other axis with its parallel
            text: |
              P is parallel to Q, and S is parallel to T. Each is shifted by $R$, which adds $MR^2$.
          - title: Compare the totals
            text: |
              In units of $MR^2$, axes Q, T, P and S have $\tfrac12$, 1, $\tfrac32$ and 2.
        takeaway: Apply the parallel axis theorem from the central axis that points the same way as the one you want.
      - id: mass-from-an-inertia-graph
        title: A bat's mass from its rotational inertia
        skill: 4
        variants:
          - {I0: 0.1, c: 0.6, I1: 0.3, p: 0.2}
          - {I0: 0.05, c: 0.7, I1: 0.25, p: 0.2}
          - {I0: 0.1, c: 0.6, I1: 0.35, p: 0.1}
        let:
          d: round(c - p, 6)
          M: round((I1 - I0) / d^2, 6)
        prompt: |
          The graph shows a bat's rotational inertia about an axis perpendicular to its length, against the distance $x$ of the axis from the handle end. Two points, one of them the minimum, are marked. What is the bat's mass?
        figures:
          - alt: A parabola with its minimum of @{I0} kg·m² at @{c} m. It also passes through @{I1} kg·m² at @{p} m.
            plot: |
              x 0..0.9 "x (m)" step=0.1
              y 0..0.4 "I (kg·m²)" step=0.05
              axes height=190
              fn @{I0} + @{M}*(x - @{c})^2
              point @{c},@{I0}
              point @{p},@{I1}
        choice:
          show: '@{fix(it, 2)} kg'
          right: {value: M}
          wrong:
            - value: I1 / d^2
              why: That treats the bat as a point mass, leaving out its rotational inertia about its own center.
            - value: (I1 - I0) / d
              why: That is the size of the slope between the points. The added inertia goes with the square of the shift.
            - value: (I1 - I0) / (c^2 - p^2)
              why: That squares distances from the handle end. The shift must be measured from the center of mass.
        verify: near(I0 + integrate(f(s) = 2 * answer * (s - c), c, p), I1)
        steps:
          - title: Interpret the lowest point
            text: |
              Of all parallel axes, the one through the center of mass gives the least inertia. So that center is at @{c} m, and $I_\text{cm} = @{I0}$ kg·m².
          - title: Measure the shift to the other point
            text: |
              That axis is $@{c} - @{p} = @{d}$ m from the center of mass, and the inertia there is @{I1} kg·m².
          - title: Solve the parallel axis theorem for the mass
            text: |
              The extra inertia is $Md^2$.
              $$M = \frac{@{I1} - @{I0}}{@{d}^2} = @{fix(M, 2)}\ \text{kg}$$
        takeaway: Rotational inertia is a parabola in the axis position, with its minimum at the center of mass.
      - id: disk-denser-at-the-rim
        title: A flywheel that thickens outward
        skill: 3
        kind: chain
        variants:
          - {n: 1, law: 'cr'}
          - {n: 2, law: 'cr^2'}
          - {n: 3, law: 'cr^3'}
        prompt: |
          A flat, circular flywheel has mass $M$ and radius $R$. Its mass per unit area at a distance $r$ from the center is $\sigma = @{law}$, where $c$ is a constant. What is its rotational inertia about the perpendicular axis through its center?
        choice:
          show: '$@{coef(frac(it), "MR^2")}$'
          right: {value: (n + 2) / (n + 4)}
          wrong:
            - value: (n + 1) / (n + 3)
              why: That uses $dm = \sigma\,dr$, leaving out the ring's circumference, which grows with $r$.
            - value: ((n + 2) / (n + 3))^2
              why: That squares the average radius. Rotational inertia needs the average of the squared radius.
            - value: 2 / (n + 4)
              why: That finds the mass by applying the rim's density to the whole area.
        verify: near(answer, integrate(f(A) = A * A^(n / 2), 0, 1) / integrate(h(A) = A^(n / 2), 0, 1), 0.0001)
        steps:
          - title: Add rings to find the mass
            text: |
              A ring has area $2\pi r\,dr$, so $dm = 2\pi cr^@{n + 1}\,dr$. From the center to the rim,
              $$M = \frac{2\pi cR^@{n + 2}}{@{n + 2}}$$
          - title: Weight each ring by its squared radius
            text: |
              That raises the power of $r$ by two.
              $$I = \int_0^R r^2\,dm = \frac{2\pi cR^@{n + 4}}{@{n + 4}}$$
          - title: Eliminate the constant
            text: |
              Dividing $I$ by $M$ removes $2\pi c$.
              $$I = @{frac(n + 2, n + 4)}MR^2$$
              This lies between the values for a uniform disk and a hoop, as it should.
        takeaway: Integrate once for the mass and once for the inertia, then divide to remove the density constant.
      - id: rod-with-a-disk
        title: A disk on the end of a rod
        skill: 4
        kind: chain
        variants:
          - {n: 3, k: 2}
          - {n: 6, k: 2}
          - {n: 3, k: 4}
        let:
          rod: n^2 / 3
          D: k / 2 + k * (n + 1)^2
        prompt: |
          A uniform rod of mass $m$ and length $@{n}R$ is joined to the rim of a uniform disk of mass $@{k}m$ and radius $R$, as shown. What is the rotational inertia about an axis through the rod's free end, perpendicular to the disk? About their centers, a rod has $I = \tfrac{1}{12}ML^2$ and a disk has $I = \tfrac12 MR^2$.
        figures:
          - alt: A rod of length @{n}R runs from the axis to the rim of a disk of radius R, pointing at the disk's center.
            diagram: |
              beam 0,0 @{n},0
              circle @{n + 1},0 1 fill
              line @{n + 1},0 @{n + 2},0 "R" above
              point 0,0 "axis" above orange
              dim 0,0 @{n},0 "@{n}R" below
              height 120
        choice:
          show: '$@{it}\,mR^2$'
          right: {value: rod + D}
          wrong:
            - value: rod + k * (n + 1)^2
              why: That treats the disk as a point mass. It also turns about its own center as the body swings.
            - value: rod + k / 2 + k * n^2
              why: That shifts the disk by the rod's length, but its center is one radius farther out.
            - value: n^2 / 12 + D
              why: That uses the rod's inertia about its center, without shifting it to the end.
        verify: 'disk = integrate(f(r) = integrate(h(q) = ((n + 1 + r * cos(q))^2 + (r * sin(q))^2) * r, 0, 2 * pi), 0, 1) * k / pi; near(answer, disk + integrate(u(s) = s^2 / n, 0, n), 0.0001)'
        steps:
          - title: Shift the rod to the axis
            text: |
              Its center is half a length away, so it has $\tfrac{1}{12} + \tfrac14 = \tfrac13$ of $mL^2$.
              $$\tfrac13 m(@{n}R)^2 = @{rod}\,mR^2$$
          - title: Shift the disk to the axis
            text: |
              Its center is $@{n + 1}R$ away, so its inertia is
              $$\tfrac12(@{k}m)R^2 + @{k}m(@{n + 1}R)^2$$
              which is $@{D}\,mR^2$.
          - title: Add the two parts
            text: |
              Both now refer to the same axis, so the total is $@{rod + D}\,mR^2$.
        takeaway: Each part contributes its own central inertia plus its mass times the squared distance to its center.
      - id: inertia-with-a-hole
        title: A drilled disk's rotational inertia
        skill: 4
        kind: chain
        prompt: |
          A uniform disk has mass $M$ and radius $R$, with $I = \tfrac12 MR^2$ about the perpendicular axis through its center O. A hole of radius $R/2$, reaching from O to the rim, is then cut out. What is the rotational inertia of the remaining material about the same axis?
        figures:
          - alt: A disk centered at O has a circular hole that reaches from the center to the rim.
            plot: |
              x -1.9..1.9 hidden
              y -1.1..1.1 hidden
              axes equal nogrid
              shade sqrt(1 - x^2), sqrt(max(0, 0.25 - (x - 0.5)^2)) on=-1..1 blue
              shade -sqrt(max(0, 0.25 - (x - 0.5)^2)), -sqrt(1 - x^2) on=-1..1 blue
              circle 0,0 1
              circle 0.5,0 0.5
              point 0,0 "O" left
        choice:
          right: $\tfrac{13}{32}MR^2$
          wrong:
            - text: $\tfrac{15}{32}MR^2$
              why: That subtracts the piece's inertia about its own center, without shifting it to O.
            - text: $\tfrac{7}{16}MR^2$
              why: That treats the removed piece as a point mass at its center.
            - text: $\tfrac{3}{8}MR^2$
              why: That removes a quarter of the inertia along with a quarter of the mass, but the material removed was nearer the axis than average.
        verify: 'near(2 * integrate(f(q) = (1 - max(0, cos(q))^4) / 4, 0, pi) / pi, 13 / 32) and answer == "$\tfrac{13}{32}MR^2$"'
        steps:
          - title: Find the mass of the removed piece
            text: |
              Half the radius means a quarter of the area, so the piece has mass $M/4$.
          - title: Find that piece's inertia about O
            text: |
              About its own center it has $\tfrac12(M/4)(R/2)^2$, which is $\tfrac{1}{32}MR^2$. The shift of $R/2$ adds $\tfrac{1}{16}MR^2$, for a total of $\tfrac{3}{32}MR^2$.
          - title: Subtract the piece from the full disk
            text: |
              In units of $MR^2$,
              $$\frac12 - \frac{3}{32} = \frac{13}{32}$$
        takeaway: Subtract a hole's inertia only after moving it to the same axis as the whole body.
      - id: tapered-rod-about-heavy-end
        title: A tapered rod about its heavy end
        skill: 3
        kind: chain
        variants:
          - {n: 1, law: 'cx'}
          - {n: 2, law: 'cx^2'}
          - {n: 3, law: 'cx^3'}
        let:
          J: 2 / ((n + 1) * (n + 2) * (n + 3))
        prompt: |
          A thin rod of mass $M$ lies from $x = 0$ to $x = L$. Its linear density is $\lambda = @{law}$, where $c$ is a constant. What is its rotational inertia about a perpendicular axis through the end at **$x = L$**?
        choice:
          show: '$@{coef(frac(it), "ML^2")}$'
          right: {value: J * (n + 1)}
          wrong:
            - value: (n + 1) / (n + 3)
              why: That uses $x$ as the distance to the axis, which gives the inertia about the light end.
            - value: 1 / 3
              why: That is the value for a uniform rod. This one has most of its mass near the axis.
            - value: 1 / (n + 2)^2
              why: That puts all the mass at the center of mass, leaving out the inertia about that point.
        verify: 'm0 = integrate(a(s) = s^n, 0, 1); cm = integrate(b(s) = s^(n + 1), 0, 1) / m0; I0 = integrate(d(s) = s^(n + 2), 0, 1) / m0; near(answer, I0 - cm^2 + (1 - cm)^2)'
        steps:
          - title: Write each slice's distance from the axis
            text: |
              The slice at $x$ is $L - x$ from the axis.
              $$I = \int_0^L (L - x)^2\,@{law}\,dx$$
          - title: Expand and integrate term by term
            text: |
              The square is $L^2 - 2Lx + x^2$. Each term gives a multiple of $cL^@{n + 3}$, and those multiples total
              $$\frac{1}{@{n + 1}} - \frac{2}{@{n + 2}} + \frac{1}{@{n + 3}} = @{frac(J)}$$
          - title: Replace the constant with the mass
            text: |
              Integrating the density gives $M = cL^@{n + 1}/@{n + 1}$. So $cL^@{n + 3} = @{n + 1}ML^2$, and
              $$I = @{frac(J * (n + 1))}ML^2$$
        takeaway: The density is a function of the coordinate, but the squared factor must be the distance from the axis.
  - id: equilibrium-and-dynamics
    title: Equilibrium and Rotational Dynamics
    cards:
      - title: Pick the pivot that hides the unknowns
        text: |
          A body at rest has zero net force and zero net torque about **any** point. Take torques about a hinge or a contact, and the unknown forces there drop out. Then find them from the force equations.

          This uniform 60 N shelf has its weight at its middle, so the cord at its end pulls with 30 N and the hinge supplies the other 30 N. When a crate is about to **tip**, the floor's whole push acts at the edge that it tips over.
        figures:
          - alt: A level shelf is hinged to a wall at its left end and held by a vertical cord at its right end. Its 60 N weight acts at the middle.
            diagram: |
              beam 0,0 6,0
              pin 0,0 left
              arrow 6,0 6,1.5 "T" green
              arrow 3,0 3,-1.6 "60 N" orange
              height 120
      - title: A pulley with mass needs a net torque
        text: |
          $$\sum\tau = I\alpha$$
          Write $\sum F = ma$ for each block and this equation for the pulley. A string that does not slip links them through $a = r\alpha$, with the radius at which **that** string leaves. The tensions on the two sides differ. To give a pulley of 0.02 kg·m² and radius 0.1 m an angular acceleration of 30 rad/s², they must differ by 6 N.

          A pivoted body also obeys $\sum F = Ma_\text{cm}$, which gives the force at its pivot.
    problems:
      - id: tensions-across-a-heavy-pulley
        title: Tensions on both sides of a pulley
        skill: 6
        prompt: |
          Blocks that weigh 30 N and 20 N hang from a light string over a massive pulley on a frictionless axle. The string does not slip. After release, the tension is $T_1$ on the heavier block's side and $T_2$ on the other. Which comparison is correct, with all values in newtons?
        choice:
          right: $20 < T_2 < T_1 < 30$
          wrong:
            - text: $20 < T_2 = T_1 < 30$
              why: Equal tensions would exert no net torque, and a massive pulley needs one to speed up.
            - text: $20 = T_2 < T_1 = 30$
              why: Tensions equal to the weights would leave both blocks with no acceleration.
            - text: $20 < T_1 < T_2 < 30$
              why: That would give the pulley a net torque toward the lighter block, against the way that it speeds up.
        verify: 's = inv([[3, 1, 0], [-2, 0, 1], [-1, 1, -1]]) * [30, 20, 0]; 20 < s[3] and s[3] < s[2] and s[2] < 30 and answer == "$20 < T_2 < T_1 < 30$"'
        steps:
          - title: Compare each tension with its block's weight
            text: |
              The heavier block accelerates down, so $T_1$ is less than 30 N. The lighter one accelerates up, so $T_2$ is more than 20 N.
          - title: Compare the torques on the pulley
            text: |
              The pulley speeds up toward the heavier side, so $(T_1 - T_2)R = I\alpha$ is positive.
          - title: Chain the three results
            text: |
              Each body takes a share of the 10 N difference between the weights, which gives $20 < T_2 < T_1 < 30$.
        takeaway: Across a massive pulley, the tension is greater on the side toward which it accelerates.
      - id: ladder-held-by-a-rope
        title: A ladder tied to a wall
        skill: 5
        variants:
          - {W: 240, n: 4}
          - {W: 400, n: 6}
          - {W: 320, n: 5}
        let:
          arm: 4 * (1 - 1 / n)
        prompt: |
          A uniform ladder weighs @{W} N. Its foot is 3 m from a wall, and its top rests on the wall 4 m above the floor. Both surfaces are frictionless. A horizontal rope runs to the wall from a point $@{frac(1, n)}$ of the way up the ladder. What is the tension in the rope?
        figures:
          - alt: A ladder leans on a wall at its right, reaching 4 m up with its foot 3 m out. A horizontal rope joins its lower part to the wall.
            diagram: |
              ground -1,0 3,0
              ground 3,0 3,4.5 right
              beam 0,0 3,4
              line 3/@{n},4/@{n} 3,4/@{n} "rope" orange above
              dim 0,0 3,0 "3 m" below offset=22
              dim 3,0 3,4 "4 m" right offset=22
              height 190
        choice:
          show: '@{round(it)} N'
          right: {value: 1.5 * W / arm}
          wrong:
            - value: 1.5 * W / 4
              why: That leaves out the rope's own torque about the foot, as if it were tied at floor level.
            - value: 1.5 * W * n / 4
              why: That balances the rope's torque against the weight's and leaves out the wall, whose torque opposes both.
            - value: 3 * W / arm
              why: That puts the weight at the top of the ladder instead of at its middle.
        verify: near(W * 3, W * 1.5 + answer * (4 - 4 / n))
        steps:
          - title: Balance the horizontal forces
            text: |
              The floor has no friction, so the wall's push must equal the rope's tension $T$.
          - title: Take torques about the foot
            text: |
              The wall acts 4 m up. It opposes the rope, which is $@{frac(4, n)}$ m up, and the weight, which is 1.5 m across.
              $$4T = @{coef(frac(4, n), "T")} + 1.5 \times @{W}$$
          - title: Solve for the tension
            text: |
              Collect the terms in $T$.
              $$T = @{1.5 * W} \div @{frac(arm)} = @{1.5 * W / arm}\ \text{N}$$
        takeaway: Use the force equations to link the unknowns, and one torque equation then finds them.
      - id: hinge-force-on-a-boom
        title: The whole force at a hinge
        skill: 5
        kind: chain
        variants:
          - {W: 300, P: 200, d: 1}
          - {W: 100, P: 600, d: 1}
          - {W: 120, P: 400, d: 3}
        let:
          Ty: W / 2 + P * d / 4
          Tx: 2 * Ty
          V: W + P - Ty
        prompt: |
          A uniform, level boom is 4 m long and weighs @{W} N. It is hinged to a wall, and a light cable runs from its far end to a point on the wall 2 m above the hinge. A @{P} N load hangs @{d} m from the hinge. What is the magnitude of the hinge's force on the boom?
        figures:
          - alt: A level 4 m boom is hinged to a wall on the left. A cable joins its tip to the wall 2 m higher, and a load pulls down @{d} m from the hinge.
            diagram: |
              ground 0,-1 0,2.4 left
              beam 0,0 4,0
              point 0,0
              line 4,0 0,2 "cable" above-right
              arrow @{d},0 @{d},-0.8 "@{P} N" orange right
              dim 0,-1 4,-1 "4 m" below
              dim 0,0 0,2 "2 m" left offset=24
              height 190
        choice:
          show: '@{round(it)} N'
          right: {value: 'hypot(Tx, V)'}
          wrong:
            - value: V
              why: That is only the vertical component. The hinge must also push out against the cable's inward pull.
            - value: Tx
              why: That is only the horizontal component. The cable does not carry all of the weight.
            - value: hypot(Tx, Ty)
              why: That is the tension in the cable. The two supports would match only if the load were at the middle.
        verify: 'up = (W * 2 + P * (4 - d)) / 4; out = (W * 2 + P * d) / 2; near(answer^2, up^2 + out^2)'
        steps:
          - title: Take torques about the hinge
            text: |
              Only the cable's vertical component has a lever arm there.
              $$T_y = \frac{@{W}(2) + @{P}(@{d})}{4} = @{Ty}\ \text{N}$$
          - title: Use the cable's slope
            text: |
              It runs 4 m across for 2 m up, so it pulls toward the wall with $2 \times @{Ty} = @{Tx}$ N. The hinge pushes outward just as hard.
          - title: Balance the vertical forces and combine
            text: |
              The hinge holds up the remaining $@{W + P} - @{Ty} = @{V}$ N.
              $$\sqrt{@{Tx}^2 + @{V}^2} \approx @{round(hypot(Tx, V))}\ \text{N}$$
        takeaway: A hinge force has two components, and it need not point along the beam.
      - id: slide-or-tip
        title: Pushing a cabinet without tipping it
        skill: 5
        kind: chain
        prompt: |
          A tall, uniform cabinet of width $w$ slides across a level floor at constant velocity, pushed by a horizontal force at a height $h$. The coefficient of kinetic friction is $\mu$. What is the greatest $h$ for which the cabinet does not tip?
        figures:
          - alt: A horizontal force F pushes on the left side of a tall cabinet of width w, at a height h above the floor.
            diagram: |
              ground -3,0 5,0
              rect 0,0 2.4,5 fill
              arrow -2,3.2 0,3.2 "F" orange mid above
              dim 0,0 0,3.2 "h" left
              dim 0,5 2.4,5 "w" above
              height 170
        choice:
          right: $w/(2\mu)$
          wrong:
            - text: $w/\mu$
              why: That gives the weight a lever arm of the whole width. It acts at the middle of the cabinet.
            - text: $\mu w/2$
              why: That would make a rougher floor safer. More friction needs a harder push, which tips the cabinet sooner.
            - text: $w/(4\mu)$
              why: That gives friction the lever arm $h$ as well. It acts along the floor and has no torque about the front edge.
        verify: 'H = root(f(h) = 0.4 * (h - 1) + 0.4 * 1 - 0.35, 0, 5); near(H, 0.7 / (2 * 0.4)) and answer == "$w/(2\mu)$"'
        steps:
          - title: Find the push from the force balance
            text: |
              At constant velocity the push equals the kinetic friction, so $F = \mu mg$.
          - title: Place the floor's forces at the point of tipping
            text: |
              The cabinet then touches only along its front edge. The normal force and friction both act there and have no torque about it.
          - title: Balance the torques about that edge
            text: |
              The cabinet is not accelerating, so the push's torque can be at most that of the weight.
              $$\mu mgh = mg\,\frac{w}{2}$$
              So $h = w/(2\mu)$.
        takeaway: At the point of tipping, the normal force has moved all the way to the leading edge.
      - id: rough-table-heavy-pulley
        title: Two blocks and a heavy pulley
        skill: 6
        kind: chain
        variants:
          - {a: 4, b: 3, M: 2, u: 0.25}
          - {a: 5, b: 3, M: 4, u: 0.2}
          - {a: 2, b: 5, M: 6, u: 0.5}
        let:
          F: 10 * (b - u * a)
          S: a + b + M / 2
        prompt: |
          A @{a} kg block slides on a level table with $\mu_k = @{u}$. A light, horizontal string runs from it, without slipping, over a pulley to a descending @{b} kg block. The pulley is a uniform @{M} kg disk, with $I = \tfrac12 MR^2$, on a frictionless axle. What is the tension in the **horizontal** part of the string? Use $g = 10$ m/s².
        choice:
          show: '@{fix(it, 1)} N'
          right: {value: a * (10 * u + F / S)}
          wrong:
            - value: b * (10 - F / S)
              why: That is the tension in the vertical part, which is larger because it also turns the pulley.
            - value: a * (10 * u + F / (a + b))
              why: That ignores the pulley's inertia, which makes the acceleration too large.
            - value: a * F / S
              why: That is the net force on the table block. The string must overcome friction as well.
        verify: 's = inv([[-a, 1, 0], [b, 0, 1], [-M / 2, -1, 1]]) * [10 * u * a, 10 * b, 0]; near(answer, s[2])'
        steps:
          - title: Write one equation for each body
            text: |
              Call the horizontal tension $T_1$. Friction is @{10 * u * a} N. For the pulley, $(T_2 - T_1)R = I(a/R)$, and $I/R^2$ is @{M / 2} kg. In SI units,
              $$\begin{aligned} T_1 - @{10 * u * a} &= @{a}a \\ T_2 - T_1 &= @{coef(M / 2, "a")} \\ @{10 * b} - T_2 &= @{b}a \end{aligned}$$
          - title: Add them to cancel both tensions
            text: |
              The pulley acts like an extra half of its mass.
              $$a = \frac{@{10 * b} - @{10 * u * a}}{@{S}} = @{F / S}\ \text{m/s}^2$$
          - title: Return to the block on the table
            text: |
              Its own equation now gives the tension.
              $$T_1 = @{10 * u * a} + @{a} \times @{F / S} = @{a * (10 * u + F / S)}\ \text{N}$$
        takeaway: A pulley adds its rotational inertia over its radius squared to the mass that must be accelerated.
      - id: stepped-pulley
        title: Blocks on two radii of one pulley
        skill: 6
        kind: chain
        variants:
          - {n: 2, k: 3}
          - {n: 3, k: 4}
          - {n: 2, k: 5}
        let:
          S: k + n^2 + 1
        prompt: |
          Two drums, of radii $R$ and $@{n}R$, are fixed together on a frictionless axle. Their total rotational inertia is $@{k}mR^2$. Blocks P and Q, each of mass $m$, hang from light strings wound on them as shown. After release, what is the size of Q's acceleration?
        figures:
          - alt: Block P hangs from the left side of the small drum. Block Q hangs from the right side of the large drum.
            diagram: |
              circle 0,0 2.4 fill
              circle 0,0 2.4/@{n}
              point 0,0
              line -2.4/@{n},0 -2.4/@{n},-3.6
              block -2.4/@{n},-4.2 1.2 1.2 "P"
              line 2.4,0 2.4,-3.6
              block 2.4,-4.2 1.2 1.2 "Q"
              height 180
        choice:
          show: '$@{coef(frac(it), "g")}$'
          right: {value: n * (n - 1) / S}
          wrong:
            - value: n * (n - 1) / k
              why: That sets each tension equal to $mg$, leaving out the inertia of the blocks.
            - value: (n - 1) / S
              why: That is the acceleration of P, on the smaller radius.
            - value: n * (n + 1) / S
              why: That adds the torques of the two blocks, but they hang on opposite sides.
        verify: 'v2 = 2 * answer; near(1 - 1 / n, v2 / 2 + v2 / n^2 / 2 + k * v2 / n^2 / 2)'
        steps:
          - title: Express each tension through the shared rotation
            text: |
              Q has the longer lever arm, so it descends at $@{n}R\alpha$ while P rises at $R\alpha$.
              $$\begin{aligned} T_Q &= m(g - @{n}R\alpha) \\ T_P &= m(g + R\alpha) \end{aligned}$$
          - title: Apply the torque equation to the drums
            text: |
              Put those into $@{n}RT_Q - RT_P = I\alpha$ and divide by $mR$.
              $$@{n}g - g = (@{k} + @{n^2} + 1)R\alpha$$
          - title: Convert to the acceleration of Q
            text: |
              This gives $R\alpha = @{frac(n - 1, S)}g$, and Q's radius is @{n} times as large.
              $$a_Q = @{frac(n * (n - 1), S)}g$$
        takeaway: Strings on different radii share an angular acceleration but not a linear one.
      - id: pivot-force-at-release
        title: The pivot's force just after release
        skill: 6
        kind: chain
        variants:
          - {n: 4}
          - {n: 3}
          - {n: 6}
        let:
          J: 1 / 12 + 1 / n^2
          a: 1 / n^2 / J
        prompt: |
          A uniform rod of mass $M$ and length $L$ has $I = \tfrac{1}{12}ML^2$ about its center. It is mounted on a frictionless, horizontal axle a distance $L/@{n}$ from its center, held level, and released from rest. What upward force does the axle exert just after release?
        choice:
          show: '$@{coef(frac(it), "Mg")}$'
          right: {value: 1 - a}
          wrong:
            - value: '1'
              why: The rod is not yet moving, but its center of mass is accelerating, so the forces do not balance.
            - value: a
              why: That is the net downward force on the rod. The axle supplies the weight minus this.
            - value: 1 + a
              why: That has the center of mass accelerating upward. It starts to drop.
        verify: 'alpha = 12 * answer / n; near(1 - answer, alpha / n)'
        steps:
          - title: Find the rotational inertia about the axle
            text: |
              Shift from the center by $L/@{n}$.
              $$\frac{I}{ML^2} = \frac{1}{12} + \frac{1}{@{n^2}} = @{frac(J)}$$
          - title: Find the acceleration of the center of mass
            text: |
              The weight's torque is $MgL/@{n}$, and the center accelerates at $\alpha L/@{n}$. With no speed yet, there is no centripetal part.
              $$a_\text{cm} = \frac{MgL^2}{@{n^2}I} = @{frac(a)}g$$
          - title: Apply the second law to the whole rod
            text: |
              The weight minus the axle's force is $Ma_\text{cm}$.
              $$F = Mg - @{frac(a)}Mg = @{frac(1 - a)}Mg$$
        takeaway: Torques about a pivot give the motion, and the acceleration of the center of mass then gives the pivot's force.
