skills:
  - Find lengths and unit vectors in space
  - Use the dot product for angles and projections
  - Find areas and volumes with cross and triple products
  - Describe lines and planes with equations
  - Find distances by projecting onto a normal
  - Identify a quadric surface from its traces
lessons:
  - id: lengths-and-angles
    title: Lengths, Angles and Projections
    cards:
      - title: A vector is a size and a direction
        text: |
          The vector from $A$ to $B$ is end minus start, $B - A$. Two uses of the Pythagorean theorem give the length of $\mathbf{v} = \langle a, b, c \rangle$.
          $$|\mathbf{v}| = \sqrt{a^2 + b^2 + c^2}$$
          Dividing a vector by its length leaves a **unit vector**, which holds only the direction.

          From $(1, 1, 1)$ to $(2, 5, 9)$ the vector is $\langle 1, 4, 8 \rangle$. The points are $\sqrt{81} = 9$ apart, and the unit vector is $\tfrac19\langle 1, 4, 8 \rangle$.
      - title: The dot product measures alignment
        text: |
          Multiply matching components and add. The result is a number that reveals the angle between two vectors placed tail to tail.
          $$\mathbf{a} \cdot \mathbf{b} = |\mathbf{a}|\,|\mathbf{b}|\cos\theta$$
          So perpendicular vectors have a dot product of zero, and $\mathbf{a} \cdot \mathbf{a} = |\mathbf{a}|^2$. Dot products of sums expand just as ordinary products do.

          For $\langle 1, 0, 1 \rangle$ and $\langle 2, 1, 2 \rangle$, the dot product is 4 and the lengths are $\sqrt{2}$ and 3. The cosine is about 0.943, so $\theta \approx 19.5^\circ$.
      - title: A projection is a shadow
        text: |
          The **projection** of $\mathbf{b}$ onto $\mathbf{a}$ is the multiple of $\mathbf{a}$ that leaves a perpendicular remainder.
          $$\mathbf{p} = \frac{\mathbf{a} \cdot \mathbf{b}}{|\mathbf{a}|^2}\,\mathbf{a}$$
          For $\mathbf{a} = \langle 6, 2 \rangle$ and $\mathbf{b} = \langle 2, 4 \rangle$, the factor is $20/40$, so $\mathbf{p} = \langle 3, 1 \rangle$. The remainder $\mathbf{b} - \mathbf{p} = \langle -1, 3 \rangle$ has a dot product of zero with $\mathbf{a}$, as it should.
        figures:
          - alt: Vectors a and b share a tail. A dashed perpendicular drops from the tip of b to the tip of p, which lies along a.
            diagram: |
              height 140
              arrow 0,0 6,2 "a" gray
              arrow 0,0 2,4 "b" blue
              arrow 0,0 3,1 "p" orange mid below
              line 2,4 3,1 dashed
              rightangle 2,4 3,1 6,2
    problems:
      - id: pull-of-a-cable
        title: The pull of a cable
        skill: 1
        variants:
          - {A: [1, 3, 2], d: [2, -1, 2], T: 30}
          - {A: [3, 1, 8], d: [2, 3, -6], T: 154}
          - {A: [5, 2, 1], d: [-4, 4, 2], T: 90}
        let:
          B: A + d
          L: norm(d)
        prompt: |
          A taut cable runs from a hook at $(@{A})$ to an anchor at $(@{B})$. It pulls the hook toward the anchor with a force of @{T} N. What is that force as a vector, in newtons?
        choice:
          show: '$@{vec(it)}$'
          right: {value: T * d / L}
          wrong:
            - value: -T * d / L
              why: That subtracts the anchor from the hook, which gives the pull on the anchor.
            - value: T * d
              why: That scales the whole displacement by @{T}, which gives a force of @{T * L} N.
            - value: T * d / sum(abs(d))
              why: That makes the sizes of the components add up to @{T}. It is the length that must be @{T}.
        verify: 'near(norm(answer), T) and near(dot(answer, d), T*norm(d))'
        steps:
          - title: Find a vector along the cable
            text: |
              The pull points from the hook to the anchor, so subtract the hook's coordinates from the anchor's.
              $$\mathbf{d} = @{vec(d)}$$
          - title: Measure that vector
            text: |
              Its length is that of the cable, which has nothing to do with the force.
              $$|\mathbf{d}| = \sqrt{@{d[1]^2} + @{d[2]^2} + @{d[3]^2}} = @{L}$$
          - title: Rescale it to the size of the force
            text: |
              Dividing by @{L} gives a unit vector, and multiplying by @{T} gives it the right size.
              $$\frac{@{T}}{@{L}}\,\mathbf{d} = @{vec(T * d / L)}$$
        takeaway: To build a vector from a size and a direction, multiply the size by a unit vector.
      - id: diagonals-of-two-walls
        title: Diagonals on two sides of a crate
        skill: 2
        variants:
          - {a: 4, b: 2, c: 3}
          - {a: 5, b: 3, c: 2}
          - {a: 3, b: 2, c: 4}
        let:
          C: c^2 / sqrt((a^2 + c^2) * (b^2 + c^2))
        prompt: |
          A rectangular crate is @{a} ft long, @{b} ft wide and @{c} ft tall. From one bottom corner, a diagonal is drawn across each of the two upright faces that meet there. Find the angle between the diagonals, in degrees.
        figures:
          - alt: A box is @{a} long, @{b} wide and @{c} tall. From its front right bottom corner, one diagonal crosses the front face and another crosses the right face.
            diagram: |
              height 160
              polygon 0,0 @{a},0 @{a},@{c} 0,@{c} "@{a} ft" "" "" "@{c} ft"
              line @{a},0 @{a + b / 2},@{b / 4} "@{b} ft" below-right
              line @{a + b / 2},@{b / 4} @{a + b / 2},@{c + b / 4} @{b / 2},@{c + b / 4} 0,@{c}
              line @{a},@{c} @{a + b / 2},@{c + b / 4}
              line 0,@{c} @{a},0 @{a + b / 2},@{c + b / 4} orange thick
        number:
          answer: acosd(C)
          decimals: 1
          slips:
            - value: '90'
              why: The faces are perpendicular, but both diagonals rise, so they lean toward each other.
            - value: asind(C)
              why: That treats the dot product over the lengths as a sine. It is the cosine of the angle.
        verify: 'p = hypot(a, c); q = hypot(b, c); near(p^2 + q^2 - 2*p*q*cosd(answer), a^2 + b^2)'
        steps:
          - title: Give the diagonals components
            text: |
              Put the origin at the shared corner and the axes along the edges, with $z$ upward.
              $$\mathbf{u} = @{vec([a, 0, c])}, \quad \mathbf{v} = @{vec([0, b, c])}$$
          - title: Find their dot product and lengths
            text: |
              Only the vertical components overlap, so $\mathbf{u} \cdot \mathbf{v} = @{c^2}$. The lengths are $\sqrt{@{a^2 + c^2}}$ and $\sqrt{@{b^2 + c^2}}$.
          - title: Solve for the angle
            text: |
              Dividing by both lengths leaves the cosine.
              $$\cos\theta = \frac{@{c^2}}{\sqrt{@{a^2 + c^2}}\sqrt{@{b^2 + c^2}}} \approx @{fix(C, 4)}$$
              So $\theta \approx @{fix(acosd(C), 1)}^\circ$.
        takeaway: Placing axes along the edges of a solid turns an angle that is hard to see into a dot product.
      - id: equidistant-on-axis
        title: Equally far from two points
        skill: 1
        variants:
          - {A: [1, 2, 1], B: [3, 3, 2]}
          - {A: [4, 1, 2], B: [2, -1, 6]}
          - {A: [5, -2, 1], B: [1, 2, 3]}
        let:
          p: dot(A, A)
          q: dot(B, B)
          Z: (q - p) / (2 * (B[3] - A[3]))
        prompt: |
          One point on the $z$-axis is equally far from $(@{A})$ and $(@{B})$. Find its $z$-coordinate.
        number:
          answer: Z
          slips:
            - value: (A[3] + B[3]) / 2
              why: That averages the heights, which works only if both points are equally far from the axis.
            - value: 2 * Z
              why: That expands the squares without the factor 2 in their middle terms.
        verify: 'near(norm(A - [0, 0, answer]), norm(B - [0, 0, answer]))'
        steps:
          - title: Write both squared distances
            text: |
              A point on the axis is $(0, 0, z)$. Comparing squared distances avoids the roots.
              $$\begin{aligned} d_1^2 &= @{p - A[3]^2} + (z - @{A[3]})^2 \\ d_2^2 &= @{q - B[3]^2} + (z - @{B[3]})^2 \end{aligned}$$
          - title: Set them equal and expand
            text: |
              The $z^2$ on each side cancels, leaving a linear equation.
              $$@{p} - @{2 * A[3]}z = @{q} - @{2 * B[3]}z$$
          - title: Solve for the height
            text: |
              Collect the terms in $z$ on the left.
              $$z = \frac{@{q} - @{p}}{@{2 * B[3]} - @{2 * A[3]}} = @{Z}$$
        takeaway: Equating two squared distances cancels the squares of the unknowns, so equidistant points form a plane.
      - id: perpendicular-part
        title: Splitting a vector in two
        skill: 2
        kind: chain
        variants:
          - {a: [1, 2, 2], b: [4, 5, 2]}
          - {a: [2, -1, 2], b: [7, 1, 7]}
          - {a: [2, 2, -1], b: [3, 7, 2]}
        let:
          k: dot(a, b) / 9
        prompt: |
          The vector $\mathbf{b} = @{vec(b)}$ is written as $\mathbf{p} + \mathbf{q}$, where $\mathbf{p}$ is parallel to $\mathbf{a} = @{vec(a)}$ and $\mathbf{q}$ is perpendicular to $\mathbf{a}$. What is $\mathbf{q}$?
        figures:
          - alt: A sketch shows b as the hypotenuse of a right triangle, with the leg p along the direction of a and the leg q across it.
            diagram: |
              height 120
              arrow 0,0 6,0 "p" orange tip below
              arrow 0,-0.5 2.5,-0.5 "a" gray mid below
              arrow 6,0 6,3 "q" green mid right
              arrow 0,0 6,3 "b" blue mid above
              rightangle 0,0 6,0 6,3
        choice:
          show: '$@{vec(it)}$'
          right: {value: b - k * a}
          wrong:
            - value: k * a
              why: That is the projection $\mathbf{p}$, which still has to be taken from $\mathbf{b}$.
            - value: b - 3 * k * a
              why: That divides the dot product by $|\mathbf{a}|$, where the projection needs $|\mathbf{a}|^2$.
            - value: k * a - b
              why: That is $\mathbf{p} - \mathbf{b}$. It is perpendicular to $\mathbf{a}$, but points the wrong way.
        verify: 'abs(dot(answer, a)) < 1e-9 and norm(cross(b - answer, a)) < 1e-9'
        steps:
          - title: Find how much of the vector lies along the given direction
            text: |
              Write $\mathbf{p} = k\mathbf{a}$. Dotting $\mathbf{b} = k\mathbf{a} + \mathbf{q}$ with $\mathbf{a}$ removes $\mathbf{q}$.
              $$k = \frac{\mathbf{a} \cdot \mathbf{b}}{|\mathbf{a}|^2} = \frac{@{dot(a, b)}}{9} = @{k}$$
          - title: Take that part away
            text: |
              The parallel part is $\mathbf{p} = @{vec(k * a)}$, and the rest is
              $$\mathbf{q} = \mathbf{b} - \mathbf{p} = @{vec(b - k * a)}$$
          - title: Test the right angle
            text: |
              The dot product of $\mathbf{q}$ with $\mathbf{a}$ should vanish.
              $$@{a[1] * (b[1] - k * a[1])} @{signed(a[2] * (b[2] - k * a[2]))} @{signed(a[3] * (b[3] - k * a[3]))} = 0$$
        takeaway: The perpendicular part of a vector is whatever remains after its projection is subtracted.
      - id: perpendicular-from-lengths
        title: A right angle from three lengths
        skill: 2
        kind: chain
        variants:
          - {a: 6, b: 4, c: 8}
          - {a: 7, b: 5, c: 4}
          - {a: 4, b: 5, c: 8}
        let:
          D: (c^2 - a^2 - b^2) / 2
        prompt: |
          Two vectors have $|\mathbf{u}| = @{a}$, $|\mathbf{v}| = @{b}$ and $|\mathbf{u} + \mathbf{v}| = @{c}$. For what number $k$ is $\mathbf{u} + k\mathbf{v}$ perpendicular to $\mathbf{v}$? Answer as a decimal.
        number:
          answer: -D / b^2
          slips:
            - value: -2 * D / b^2
              why: That expands $|\mathbf{u} + \mathbf{v}|^2$ with only one copy of $\mathbf{u} \cdot \mathbf{v}$. There are two.
            - value: -D / b
              why: That takes $\mathbf{v} \cdot \mathbf{v}$ as @{b}. It is the square of the length.
            - value: D / b^2
              why: That multiple of $\mathbf{v}$ is the projection of $\mathbf{u}$, which must be removed, not added.
        verify: 'w = root(f(t) = hypot(a*cos(t) + b, a*sin(t)) - c, 0, pi); abs(a*cos(w) + answer*b) < 1e-5'
        steps:
          - title: Turn the right angle into an equation
            text: |
              The dot product with $\mathbf{v}$ must be zero, and $\mathbf{v} \cdot \mathbf{v} = @{b^2}$.
              $$\mathbf{u} \cdot \mathbf{v} + @{b^2}k = 0$$
          - title: Get the dot product from the lengths
            text: |
              Dot $\mathbf{u} + \mathbf{v}$ with itself and expand.
              $$@{c^2} = @{a^2} + 2\,\mathbf{u} \cdot \mathbf{v} + @{b^2}$$
              So $\mathbf{u} \cdot \mathbf{v} = @{D}$.
          - title: Solve for the multiple
            text: |
              This multiple of $\mathbf{v}$ exactly cancels the part of $\mathbf{u}$ that lies along $\mathbf{v}$.
              $$k = \frac{@{-D}}{@{b^2}} = @{-D / b^2}$$
        takeaway: When you know lengths but no components, expand a squared length to reach the dot product.
  - id: cross-products-lines-planes
    title: Cross Products, Lines and Planes
    cards:
      - title: A vector perpendicular to two others
        text: |
          The **cross product** $\mathbf{a} \times \mathbf{b}$ is perpendicular to both vectors. From top to bottom, its components are
          $$\begin{bmatrix} a_2b_3 - a_3b_2 \\ a_3b_1 - a_1b_3 \\ a_1b_2 - a_2b_1 \end{bmatrix}$$
          Its length is the area of the parallelogram that they span. For $\langle 1, 2, 0 \rangle$ and $\langle 0, 1, 1 \rangle$, it is $\langle 2, -1, 1 \rangle$, so the area is $\sqrt{6}$.

          Dotting with a third edge $\mathbf{c}$ multiplies this base by a height. So $|(\mathbf{a} \times \mathbf{b}) \cdot \mathbf{c}|$ is the volume of a slanted box. The tetrahedron on the same edges fills a sixth of it.
        figures:
          - alt: Vectors a and b span a level parallelogram, and their cross product points straight up from it.
            diagram: |
              height 120
              polygon 0,0 4,0 6,1.4 2,1.4 fill thin
              arrow 0,0 4,0 "a" blue mid below
              arrow 0,0 2,1.4 "b" blue tip above
              arrow 0,0 0,3 "a × b" orange
      - title: Lines follow a vector and planes face one
        text: |
          The line through $P$ with direction $\mathbf{d}$ is $\mathbf{r} = P + t\mathbf{d}$. Two lines with proportional directions are parallel or identical. Otherwise they either cross or are **skew**. To test for a crossing, give each line its own parameter.

          A plane $ax + by + cz = k$ is perpendicular to its **normal** $\langle a, b, c \rangle$. Crossing two directions that lie in the plane gives a normal, and any one point then fixes $k$. With normal $\langle 2, -1, 1 \rangle$ and the point $(3, 1, 0)$, the plane is $2x - y + z = 5$.
    problems:
      - id: area-of-tilted-triangle
        title: The area of a tilted triangle
        skill: 3
        variants:
          - {A: [1, 0, 2], u: [1, 2, 0], v: [3, 2, -2]}
          - {A: [2, 1, 1], u: [3, -2, 0], v: [0, 2, -1]}
          - {A: [0, 3, 1], u: [4, 1, -1], v: [0, 2, -1]}
        let:
          N: cross(u, v)
        prompt: |
          Find the area of the triangle with vertices $A(@{A})$, $B(@{A + u})$ and $C(@{A + v})$.
        number:
          answer: norm(N) / 2
          slips:
            - value: norm(N)
              why: That is the parallelogram on the two edges. The triangle is half of it.
            - value: norm(u) * norm(v) / 2
              why: That uses two edges as base and height, but they are not perpendicular.
        verify: 'p = norm(u); q = norm(v); r = norm(u - v); s = (p + q + r)/2; near(answer^2, s*(s - p)*(s - q)*(s - r))'
        steps:
          - title: Find two edges from one vertex
            text: |
              Subtract $A$ from each of the other vertices.
              $$\begin{aligned} \mathbf{u} &= @{vec(u)} \\ \mathbf{v} &= @{vec(v)} \end{aligned}$$
          - title: Cross the edges
            text: |
              The length of this product is base times perpendicular height, whatever the angle at $A$.
              $$\mathbf{u} \times \mathbf{v} = @{vec(N)}$$
          - title: Take half of the length
            text: |
              A diagonal cuts the parallelogram into two copies of the triangle.
              $$\tfrac12\sqrt{@{N[1]^2} + @{N[2]^2} + @{N[3]^2}} = @{norm(N) / 2}$$
        takeaway: A cross product gives the area of a triangle in space without any angle or altitude.
      - id: volume-from-four-corners
        title: A solid with four corners
        skill: 3
        kind: chain
        variants:
          - {A: [1, 1, 0], u: [2, 1, 0], v: [0, 3, 1], w: [1, 2, 5]}
          - {A: [0, 2, 1], u: [1, 3, 1], v: [3, 0, 1], w: [1, 3, 5]}
          - {A: [2, 0, 1], u: [3, 1, -1], v: [1, 4, 0], w: [1, 2, 5]}
        let:
          N: cross(u, v)
          D: dot(N, w)
        prompt: |
          Find the volume of the tetrahedron with vertices $A(@{A})$, $B(@{A + u})$, $C(@{A + v})$ and $D(@{A + w})$.
        figures:
          - alt: A sketch, not to scale, shows a tetrahedron with the triangular base ABC and the apex D.
            diagram: |
              height 140
              point A 0,0 left
              point B 3.2,-1 below
              point C 5,0.7 right
              point D 2,3.6 above
              polygon A B D blue fill
              polygon B C D blue
              line A C dashed gray
        number:
          answer: abs(D) / 6
          slips:
            - value: abs(D)
              why: That is the whole slanted box on the three edges.
            - value: abs(D) / 3
              why: That is a pyramid on the parallelogram. The triangular base has half that area.
        verify: 'near(6*answer, abs(det([concat(A, [1]), concat(A + u, [1]), concat(A + v, [1]), concat(A + w, [1])])))'
        steps:
          - title: Find the three edges at one vertex
            text: |
              From $A$ to $B$, $C$ and $D$, they are
              $$\begin{aligned} \mathbf{u} &= @{vec(u)} \\ \mathbf{v} &= @{vec(v)} \\ \mathbf{w} &= @{vec(w)} \end{aligned}$$
          - title: Form their triple product
            text: |
              The base has the normal $\mathbf{u} \times \mathbf{v} = @{vec(N)}$. Dotting it with $\mathbf{w}$ gives the signed volume of the slanted box.
              $$@{N[1] * w[1]} @{signed(N[2] * w[2])} @{signed(N[3] * w[3])} = @{D}$$
          - title: Cut the box down to the tetrahedron
            text: |
              The triangular base brings a factor of $\tfrac12$, and tapering to a point brings $\tfrac13$.
              $$V = \frac{@{abs(D)}}{6} = @{abs(D) / 6}$$
        takeaway: A tetrahedron's volume is a sixth of the size of the triple product of the edges at any one vertex.
      - id: plane-through-line-and-point
        title: A plane that holds a line and a point
        skill: 4
        kind: chain
        variants:
          - {A: [1, 2, 1], d: [2, 1, -1], P: [2, 1, 3]}
          - {A: [2, 1, 3], d: [1, 2, 1], P: [4, 2, 4]}
          - {A: [3, 1, 2], d: [1, 3, 2], P: [2, 2, 4]}
        let:
          w: P - A
          N: cross(d, w)
          M: '[N[1], -N[2], N[3]]'
        prompt: |
          Which plane contains both the point $P(@{P})$ and this line?
          $$\mathbf{r} = @{vec(A)} + t@{vec(d)}$$
        choice:
          show: '$@{lincomb([it[1], it[2], it[3]], ["x", "y", "z"])} = @{it[4]}$'
          right: {value: 'concat(N, [dot(N, P)])'}
          wrong:
            - value: 'concat(d, [dot(d, P)])'
              why: That uses the line's direction as the normal, so the line pierces this plane at a right angle.
            - value: 'concat(M, [dot(M, P)])'
              why: That reverses the sign of the cross product's middle component.
            - value: 'concat(cross(d, P), [0])'
              why: That crosses the direction with the position of $P$, which is not a vector lying in the wanted plane.
        verify: 'n = [answer[1], answer[2], answer[3]]; dot(n, P) == answer[4] and dot(n, A) == answer[4] and dot(n, A + d) == answer[4]'
        steps:
          - title: Find two directions that lie in the plane
            text: |
              One is the line's direction $\mathbf{d}$. Another runs from the line's point $(@{A})$ to $P$.
              $$\mathbf{w} = @{vec(w)}$$
          - title: Build a normal from them
            text: |
              The normal must be perpendicular to both.
              $$\mathbf{d} \times \mathbf{w} = @{vec(N)}$$
          - title: Fix the constant with a point
            text: |
              The normal gives the coefficients, and its dot product with $P$ gives the right side.
              $$@{lincomb(N, ["x", "y", "z"])} = @{dot(N, P)}$$
              The point $(@{A})$ satisfies this too.
        takeaway: A direction in a plane is a difference of two of its points, not the position of one.
      - id: how-two-lines-lie
        title: How two lines lie in space
        skill: 4
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
        prompt: |
          The line $L$ is $\langle t, 1 + t, @{k}t \rangle$. Match each line to the way it lies relative to $L$.
        match:
          - left: $\langle 1 - s, 2 - s, @{k} - @{k}s \rangle$
            right: The same line
            why: Its direction is opposite to that of $L$, and its point $(1, 2, @{k})$ is on $L$.
          - left: $\langle 2s, 2s, @{2 * k}s \rangle$
            right: Parallel and apart
            why: Its direction is twice that of $L$, but it passes through the origin and $L$ does not.
          - left: $\langle s, 2s, @{k} \rangle$
            right: Crossing once
            why: With $s = 1$ and $t = 1$, all three coordinates agree.
          - left: $\langle s, 3, s \rangle$
            right: Skew
            why: Matching $x$ and $y$ forces $s = t = 2$, where the heights are 2 and @{2 * k}.
        steps:
          - title: Compare the directions
            text: |
              The coefficients of the parameter give $L$ the direction $\langle 1, 1, @{k} \rangle$. Two of the lines have multiples of it, with the factors $-1$ and 2.
          - title: Test one point of each line with that direction
            text: |
              The point $(1, 2, @{k})$ is on $L$, at $t = 1$, so its line is $L$ itself. The origin is not on $L$, since $x = 0$ forces $y = 1$.
          - title: Look for a meeting point on the other two
            text: |
              Solve the equations for $x$ and $y$, then test $z$. For $\langle s, 2s, @{k} \rangle$ we get $s = t = 1$, and both heights are @{k}. For $\langle s, 3, s \rangle$ we get $s = t = 2$, and the heights differ.
        takeaway: In space, two coordinates find the only possible crossing and the third decides whether it happens.
      - id: where-two-planes-meet
        title: Following the seam of two planes
        skill: 4
        kind: chain
        variants:
          - {m: [1, 1, 2], q: [1, 2, -1], P: [1, 2, 2]}
          - {m: [2, 1, 1], q: [1, 1, 3], P: [4, 1, 3]}
          - {m: [1, 2, 1], q: [1, 3, 4], P: [3, -1, 2]}
        let:
          d: cross(m, q)
          h: P[3]
        prompt: |
          Two planes pass through $P(@{P})$. One has the normal $@{vec(m)}$ and the other has the normal $@{vec(q)}$. Where does their line of intersection meet the $xy$-plane?
        choice:
          show: '$(@{it})$'
          right: {value: P - h * d}
          wrong:
            - value: 'P - h * [d[1], -d[2], d[3]]'
              why: That reverses the sign of the cross product's middle component.
            - value: '[P[1], P[2], 0]'
              why: That drops straight down from $P$, which leaves both planes.
            - value: '[P[1] + h * d[1], P[2] + h * d[2], 0]'
              why: That moves $x$ and $y$ in the direction in which the line rises. Reaching $z = 0$ means going the other way.
        verify: 'dot(answer - P, m) == 0 and dot(answer - P, q) == 0 and answer[3] == 0'
        steps:
          - title: Find a direction shared by both planes
            text: |
              A line in both planes is perpendicular to both normals, so cross them.
              $$\mathbf{d} = @{vec(d)}$$
          - title: Write the line
            text: |
              It passes through $P$, since both planes do.
              $$\begin{aligned} x &= @{lincomb([P[1], d[1]], ["", "t"])} \\ y &= @{lincomb([P[2], d[2]], ["", "t"])} \\ z &= @{h} + t \end{aligned}$$
          - title: Follow it to height zero
            text: |
              The $xy$-plane is $z = 0$, which needs $t = -@{h}$. That gives the point $(@{P - h * d})$.
        takeaway: Two planes meet along the cross product of their normals.
  - id: distances-and-quadrics
    title: Distances and Quadric Surfaces
    cards:
      - title: Measure along the normal
        text: |
          The shortest route to a plane follows its normal $\mathbf{n}$. Take **any** vector $\mathbf{w}$ from the plane to the point, and keep only its part along $\mathbf{n}$, which has length $|\mathbf{w} \cdot \mathbf{n}|/|\mathbf{n}|$. For the plane $ax + by + cz = k$, this becomes
          $$D = \frac{|ax_0 + by_0 + cz_0 - k|}{\sqrt{a^2 + b^2 + c^2}}$$
          So $(1, 1, 3)$ is $|29 - 11|/9 = 2$ from the plane $x + 4y + 8z = 11$. Two skew lines lie in parallel planes, so the same projection measures their gap.
      - title: Slice a surface to see it
        text: |
          A **trace** is the curve left when one variable is held constant. Complete any squares, then compare with these models. The variables may trade roles or be rescaled.

          | Equation | Surface |
          |---|---|
          | $x^2 + y^2 + z^2 = 1$ | Ellipsoid |
          | $x^2 + y^2 = z^2 + 1$ | Hyperboloid, one sheet |
          | $x^2 + y^2 = z^2$ | Double cone |
          | $x^2 + y^2 = z^2 - 1$ | Hyperboloid, two sheets |
          | $z = x^2 + y^2$ | Elliptic paraboloid |
          | $z = x^2 - y^2$ | Saddle |

          For example, $x^2 + y^2 = z^2 - 1$ has no trace for $|z| < 1$, so it falls into two pieces.
    problems:
      - id: four-quadrics
        title: Naming four surfaces
        skill: 6
        variants:
          - {k: 4}
          - {k: 9}
        prompt: |
          Match each equation to its surface.
        match:
          - left: $x^2 - y + @{k}z^2 = 0$
            right: Elliptic paraboloid
            why: The variable $y$ equals a sum of squares, so the traces for $y > 0$ are ellipses.
          - left: $x^2 - y - @{k}z^2 = 0$
            right: Saddle
            why: The variable $y$ equals a difference of squares, so its parabolas open in opposite directions.
          - left: $x^2 - y^2 + @{k}z^2 = 0$
            right: Double cone
            why: The ellipses grow in proportion to $|y|$, from a single point at the origin.
          - left: $x^2 - y^2 - @{k}z^2 = 1$
            right: Two-sheet hyperboloid
            why: There are no points with $|x| < 1$, and there are ellipses on both sides of that gap.
        steps:
          - title: Look for a variable that is not squared
            text: |
              Two equations can be solved for $y$. In $y = x^2 + @{k}z^2$, the traces $x = 0$ and $z = 0$ open the same way, making a bowl. In $y = x^2 - @{k}z^2$ they open opposite ways, making a saddle.
          - title: Gather the squares that share a sign
            text: |
              This shows the elliptical traces of the other two.
              $$\begin{aligned} x^2 + @{k}z^2 &= y^2 \\ y^2 + @{k}z^2 &= x^2 - 1 \end{aligned}$$
          - title: See where those ellipses exist
            text: |
              The right side $y^2$ just reaches zero, at the tip of a cone. The right side $x^2 - 1$ is negative for $|x| < 1$, which separates two sheets.
        takeaway: An unsquared variable points to a paraboloid or a saddle, and the signs of the two squares decide which.
      - id: gap-between-planes
        title: The gap between two planes
        skill: 5
        variants:
          - {N: [2, -1, 2], k: 2, p: 4, q: 26}
          - {N: [2, 3, -6], k: 2, p: 6, q: -16}
          - {N: [1, 2, 2], k: 3, p: 5, q: -21}
        let:
          L: norm(N)
        prompt: |
          Find the distance between these parallel planes.
          $$\begin{aligned} @{lincomb(N, ["x", "y", "z"])} &= @{p} \\ @{lincomb(k * N, ["x", "y", "z"])} &= @{q} \end{aligned}$$
        number:
          answer: abs(q / k - p) / L
          slips:
            - value: abs(q - p) / L
              why: That subtracts the constants while the two equations still have different coefficients.
            - value: abs(q / k - p)
              why: That is the difference of the constants after rescaling. It must be divided by the normal's length.
        verify: 'near(answer, abs(root(f(t) = dot(k*N, [p/N[1], 0, 0] + t*N/norm(N)) - q, -50, 50)))'
        steps:
          - title: Pick a point on one plane
            text: |
              Every point of one plane is equally far from the other. Setting $y = z = 0$ in the upper equation gives $(@{p / N[1]}, 0, 0)$.
          - title: Measure the normal of the other plane
            text: |
              Its coefficients form the vector $@{vec(k * N)}$.
              $$|\mathbf{n}| = \sqrt{@{k^2 * dot(N, N)}} = @{k * L}$$
          - title: Find the distance from the point to that plane
            text: |
              At our point, the left side of the lower equation is @{k * p} instead of $@{q}$.
              $$D = \frac{|@{k * p} - @{par(q)}|}{@{k * L}} = @{abs(q / k - p) / L}$$
        takeaway: The constants of two parallel planes can be compared only when their coefficients match.
      - id: shifted-quadric
        title: A surface away from the origin
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3, c: 4, key: two}
          - {a: 3, b: 1, c: -4, key: one}
          - {a: 2, b: 3, c: 5, key: cone}
        let:
          K: c + a^2 - b^2
        prompt: |
          What is this surface?
          $$x^2 + y^2 - z^2 - @{2 * a}x + @{2 * b}z = @{c}$$
        choice:
          pick: key
          options:
            - id: one
              text: A hyperboloid of one sheet
              why: 'That needs a circle at every height, but the trace at $z = @{b}$ is @{K < 0 ? "empty" : "a single point"}.'
            - id: two
              text: A hyperboloid of two sheets
              why: That needs a range of heights with no trace, but this surface has points at every height.
            - id: cone
              text: A double cone
              why: That needs a constant of zero after completing the squares, and here it is $@{K}$.
            - id: saddle
              text: A saddle (hyperbolic paraboloid)
              why: A saddle has a variable that is never squared. Here the linear terms only move the center.
        verify: 'g(t) = c + t^2 - 2*b*t; h(t) = t^2 - 2*a*t; m = g(argmin(g, -9, 9)) - h(argmin(h, -9, 9)); answer == (abs(m) < 1e-6 ? "cone" : (m > 0 ? "one" : "two"))'
        steps:
          - title: Complete the squares
            text: |
              The minus sign in front of $z^2$ also reverses the sign of its correction.
              $$\begin{aligned} x^2 - @{2 * a}x &= (x - @{a})^2 - @{a^2} \\ -z^2 + @{2 * b}z &= -(z - @{b})^2 + @{b^2} \end{aligned}$$
          - title: Write the horizontal traces
            text: |
              At each height, $(x - @{a})^2 + y^2$ equals a squared radius.
              $$r^2 = (z - @{b})^2 @{term(K)}$$
          - title: Examine the narrowest one
            text: |
              At $z = @{b}$ we have $r^2 = @{K}$. @{K > 0 ? "So there is a circle at every height, and they join into one sheet." : (K < 0 ? "That is impossible, so a gap separates two sheets." : "The circles shrink steadily to a point and grow again, which makes a double cone.")}
        takeaway: The constant decides between a cone and the two hyperboloids, but only after the squares are completed.
      - id: plane-cuts-sphere
        title: Where a plane cuts a sphere
        skill: 5
        kind: chain
        variants:
          - {C: [1, 2, 3], N: [2, 1, 2], k: 1, R: 5}
          - {C: [4, -1, 2], N: [1, -2, 2], k: -5, R: 13}
          - {C: [3, 2, 6], N: [2, 3, 6], k: 6, R: 10}
        let:
          D: abs(dot(N, C) - k) / norm(N)
        prompt: |
          A sphere has center $(@{C})$ and radius @{R}. The plane $@{lincomb(N, ["x", "y", "z"])} = @{k}$ cuts it in a circle. Find the radius of that circle.
        figures:
          - alt: A sketch shows a sphere with a circular cut that misses its center.
            diagram: |
              height 150
              circle 0,0 5 blue
              ellipse 0,2.9 4 0.8 orange fill
              point 0,0 "center" below
        number:
          answer: sqrt(R^2 - D^2)
          slips:
            - value: D
              why: That is the distance from the sphere's center to the plane.
            - value: R - D
              why: That is the height of the cap cut off. The radii are related through their squares.
        verify: 's = root(f(t) = dot(N, C + t*N) - k, -20, 20); w = cross(N, [1, 0, 0]); near(norm(s*N + answer*w/norm(w)), R)'
        steps:
          - title: Find how far the plane is from the center
            text: |
              At the center, the plane's left side equals @{dot(N, C)}. Its normal has length @{norm(N)}.
              $$D = \frac{|@{dot(N, C)} - @{par(k)}|}{@{norm(N)}} = @{D}$$
          - title: Find a right triangle
            text: |
              The perpendicular from the sphere's center lands at the circle's center. It and a radius $r$ of the circle are the legs, and a radius of the sphere is the hypotenuse.
          - title: Solve for the missing leg
            text: |
              By the Pythagorean theorem,
              $$r = \sqrt{@{R}^2 - @{D}^2} = @{sqrt(R^2 - D^2)}$$
        takeaway: How a plane meets a sphere depends only on the radius and the plane's distance from the center.
      - id: gap-between-skew-lines
        title: The clearance between two lines
        skill: 5
        kind: chain
        variants:
          - {A: [1, 0, 2], u: [1, 2, 0], B: [5, 1, 3], v: [0, 2, 1]}
          - {A: [0, 1, 1], u: [3, -2, 0], B: [3, 4, 3], v: [0, 2, -1]}
          - {A: [2, 1, 0], u: [4, 1, -1], B: [4, 2, 5], v: [0, 2, -1]}
        let:
          N: cross(u, v)
          w: B - A
        prompt: |
          Find the shortest distance between these skew lines.
          $$\begin{aligned} \mathbf{r}_1 &= @{vec(A)} + t@{vec(u)} \\ \mathbf{r}_2 &= @{vec(B)} + s@{vec(v)} \end{aligned}$$
        number:
          answer: abs(dot(w, N)) / norm(N)
          decimals: 2
          slips:
            - value: norm(w)
              why: That is the distance between the two starting points, which are not the closest pair.
            - value: abs(dot(w, N))
              why: That projects onto a normal of length @{norm(N)} without dividing by that length.
        verify: 'g(t) = norm(cross(A + t*u - B, v))/norm(v); near(answer, g(argmin(g, -10, 10)), 1e-5)'
        steps:
          - title: Put the lines in parallel planes
            text: |
              A normal perpendicular to both directions serves for a plane through each line. Crossing the directions gives
              $$\mathbf{n} = @{vec(N)}$$
          - title: Join the planes with any vector
            text: |
              The difference of the two starting points will do.
              $$\mathbf{w} = @{vec(w)}$$
          - title: Keep only the part along the normal
            text: |
              Sliding along the two lines can remove every other part of $\mathbf{w}$.
              $$\frac{|\mathbf{w} \cdot \mathbf{n}|}{|\mathbf{n}|} = \frac{@{abs(dot(w, N))}}{@{norm(N)}} \approx @{fix(abs(dot(w, N)) / norm(N), 2)}$$
        takeaway: The shortest link between skew lines is perpendicular to both, so it follows their cross product.
