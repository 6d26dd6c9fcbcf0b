skills:
  - Turn a magnitude and a direction into components
  - Add plane vectors to find a resultant
  - Find angles between vectors with the dot product
  - Find how much of one vector lies along another
  - Eliminate a parameter to identify a curve
  - Write parametric equations for motion along a line or a circle
lessons:
  - id: components-and-resultants
    title: Components and Resultants
    cards:
      - title: Split a vector along the axes
        text: |
          A vector's **direction angle** $\theta$ is measured counterclockwise from the positive $x$-axis. If its **magnitude**, or length, is $r$, its **components** are
          $$\langle r\cos\theta,\ r\sin\theta \rangle$$
          Going back, $\langle a, b \rangle$ has the magnitude $\sqrt{a^2 + b^2}$ and $\tan\theta = b/a$. The signs of $a$ and $b$ give the quadrant.

          A **bearing** is measured differently, clockwise from north. With east as the positive $x$-axis, a bearing of 60° is the direction angle of 30° drawn here.
        figures:
          - alt: A vector of length r makes the angle θ with the horizontal. Its horizontal component is r cos θ and its vertical component is r sin θ.
            diagram: |
              height 130
              line 0,0 5.196,0 "r cos θ" dashed below
              line 5.196,0 5.196,3 "r sin θ" dashed right
              arrow 0,0 5.196,3 "r" blue mid above
              angle 5,0 0,0 5.196,3 "θ"
      - title: Add one direction at a time
        text: |
          The **resultant** of several vectors is their sum. Add their $x$-components and their $y$-components separately, and find the magnitude only at the end.

          Walking $\langle 5, 1 \rangle$ and then $\langle -2, 3 \rangle$ takes you to $\langle 3, 4 \rangle$, which is 5 units from the start.

          Forces **balance** when their resultant is zero. The velocity of an aircraft over the ground is its velocity through the air plus the velocity of the wind.
    problems:
      - id: components-from-a-bearing
        title: A ship's displacement in components
        skill: 1
        variants:
          - {r: 40, B: 120}
          - {r: 25, B: 160}
          - {r: 60, B: 110}
        prompt: |
          A ship sails @{r} km on a bearing of @{B}°, measured clockwise from north. Take east as positive $x$ and north as positive $y$. What is its displacement, in kilometers?
        figures:
          - alt: An arrow of length @{r} km points between east and south, @{B} degrees clockwise from north.
            diagram: |
              height 170
              arrow 0,0 0,2.5 "N" gray tip
              arrow 0,0 4.5,0 "E" gray tip
              arrow 0,0 4<@{90 - B} "@{r} km" blue tip
              angle 0,2 0,0 4<@{90 - B} "@{B}°"
        choice:
          show: $\langle @{fix(it[1], 1)},\ @{fix(it[2], 1)} \rangle$
          right: {value: '[r * cosd(90 - B), r * sind(90 - B)]'}
          wrong:
            - value: '[r * cosd(B), r * sind(B)]'
              why: That uses the bearing as a direction angle, measured counterclockwise from east.
            - value: '[r * cosd(90 + B), r * sind(90 + B)]'
              why: That turns counterclockwise from north, which heads west. A bearing turns clockwise.
            - value: '[r * cosd(B - 90), r * sind(B - 90)]'
              why: That puts the ship @{B - 90}° north of east. It is that far south of east.
        verify: 'near(norm(answer), r) and near(atan2d(answer[1], answer[2]), B)'
        steps:
          - title: Convert the bearing to an angle from east
            text: |
              North is at 90°, and turning clockwise subtracts.
              $$\theta = 90^\circ - @{B}^\circ = -@{B - 90}^\circ$$
          - title: Resolve the distance along each axis
            text: |
              The cosine gives the share to the east, and the sine gives the share to the north.
              $$@{r}\cos(-@{B - 90}^\circ) \approx @{fix(r * cosd(90 - B), 1)}$$
              $$@{r}\sin(-@{B - 90}^\circ) \approx @{fix(r * sind(90 - B), 1)}$$
          - title: Check the signs against the compass
            text: |
              A bearing between 90° and 180° points east and south. So $x$ should be positive and $y$ negative, as they are.
        takeaway: Convert a direction to an angle from the positive x-axis before using cosine for x and sine for y.
      - id: component-from-the-other
        title: One component from the other
        skill: 1
        variants:
          - {a: -12, T: 145}
          - {a: -8, T: 235}
          - {a: 15, T: 320}
        let:
          r: a / cosd(T)
        prompt: |
          A vector has a direction angle of @{T}°, measured counterclockwise from the positive $x$-axis. Its $x$-component is $@{a}$. What is its $y$-component?
        number:
          answer: r * sind(T)
          decimals: 1
          slips:
            - value: abs(a) * sind(T)
              why: That uses @{abs(a)} as the magnitude, but it is only the length of the horizontal part.
            - value: -r * sind(T)
              why: 'The size is right, but a vector at @{T}° points @{T < 180 ? "above" : "below"} the $x$-axis.'
            - value: r
              why: That is the magnitude. It must still be multiplied by the sine.
        verify: near(mod(atan2d(answer, a), 360), T)
        steps:
          - title: Use the known component to recover the magnitude
            text: |
              The $x$-component is $r\cos\theta$, so divide by the cosine.
              $$r = \frac{@{a}}{\cos(@{T}^\circ)} \approx @{fix(r, 2)}$$
          - title: Resolve that magnitude vertically
            text: |
              The $y$-component is $r\sin\theta$.
              $$@{fix(r, 2)}\sin(@{T}^\circ) \approx @{fix(r * sind(T), 1)}$$
          - title: Check the quadrant
            text: |
              An angle of @{T}° lies in the @{T < 180 ? "second" : T < 270 ? "third" : "fourth"} quadrant, where $y$ is @{T < 180 ? "positive" : "negative"}.
        takeaway: With the full direction angle, the sine and cosine supply the signs of the components for you.
      - id: pull-of-two-ropes
        title: The combined pull of two ropes
        skill: 2
        kind: chain
        variants:
          - {F: 50, G: 30, T: 60}
          - {F: 40, G: 70, T: 130}
          - {F: 80, G: 45, T: 40}
        let:
          X: F + G * cosd(T)
          Y: G * sind(T)
        prompt: |
          Two ropes pull on a post with forces of @{F} N and @{G} N. The angle between them is @{T}°. What is the magnitude of the resultant force?
        figures:
          - alt: From one point, a force of @{F} N points right, and a force of @{G} N points @{T} degrees counterclockwise from it.
            diagram: |
              height 140
              arrow 0,0 @{F / 10},0 "@{F} N" blue tip
              arrow 0,0 @{G / 10}<@{T} "@{G} N" orange tip
              angle 2,0 0,0 2<@{T} "@{T}°"
              point 0,0
        number:
          answer: sqrt(X^2 + Y^2)
          decimals: 1
          unit: N
          slips:
            - value: F + G
              why: Magnitudes add only when the forces point the same way.
            - value: sqrt(F^2 + G^2)
              why: That treats the two ropes as perpendicular.
            - value: sqrt(F^2 + G^2 - 2 * F * G * cosd(T))
              why: That is the distance between the two arrow tips, which is the magnitude of the difference.
        verify: near(answer^2, F^2 + G^2 - 2 * F * G * cosd(180 - T))
        steps:
          - title: Lay an axis along one rope and add the parts along it
            text: |
              All of the @{F} N acts along this $x$-axis. The other rope contributes its cosine component.
              $$@{F} + @{G}\cos(@{T}^\circ) \approx @{fix(X, 2)}\ \text{N}$$
          - title: Find the sideways part
            text: |
              Only the second rope pulls in the $y$-direction.
              $$@{G}\sin(@{T}^\circ) \approx @{fix(Y, 2)}\ \text{N}$$
          - title: Combine the two totals
            text: |
              These totals are perpendicular, so the Pythagorean theorem applies.
              $$\sqrt{@{fix(X, 2)}^2 + @{fix(Y, 2)}^2} \approx @{fix(sqrt(X^2 + Y^2), 1)}\ \text{N}$$
        takeaway: Add vectors by components, and take the magnitude only after adding.
      - id: direction-that-balances
        title: The direction of a balancing force
        skill: 2
        kind: chain
        variants:
          - {U: [7, -2], V: [-3, 9]}
          - {U: [8, 3], V: [-2, -7]}
          - {U: [-4, 6], V: [12, -3]}
        let:
          W: -(U + V)
          T: atand(W[2] / W[1])
        prompt: |
          Forces of $@{vec(U)}$ and $@{vec(V)}$ newtons act on a ring, and a third force balances them. What is the third force's direction angle, measured counterclockwise from the positive $x$-axis, between 0° and 360°?
        number:
          answer: 180 + T
          decimals: 1
          unit: °
          slips:
            - value: mod(T, 360)
              why: That is the direction of the resultant of the first two forces. The balancing force has the same tangent but points the opposite way.
            - value: 180 - T
              why: That puts the reference angle on the wrong side of the negative $x$-axis.
        verify: 'near(U[1] + V[1], -norm(U + V) * cosd(answer)) and near(U[2] + V[2], -norm(U + V) * sind(answer))'
        steps:
          - title: Find the force that makes the total zero
            text: |
              The first two add up to $@{vec(U + V)}$. The third must cancel both components, so it is $@{vec(W)}$.
          - title: Find its acute angle with the horizontal
            text: |
              Use the sizes of its components.
              $$\arctan\left(\frac{@{abs(W[2])}}{@{abs(W[1])}}\right) \approx @{fix(abs(T), 1)}^\circ$$
          - title: Place that angle in the right quadrant
            text: |
              The force points left and @{T > 0 ? "down, so it lies past" : "up, so it falls short of"} 180°.
              $$180^\circ @{T > 0 ? "+" : "-"} @{fix(abs(T), 1)}^\circ = @{fix(180 + T, 1)}^\circ$$
        takeaway: Opposite vectors share a tangent, so let the signs of the components choose the quadrant.
      - id: flying-due-north
        title: Holding a course in a wind
        skill: 2
        kind: chain
        variants:
          - {s: 160, w: 60, T: 30}
          - {s: 200, w: 70, T: 20}
          - {s: 140, w: 55, T: 40}
        let:
          X: w * cosd(T)
          Y: w * sind(T)
          N: sqrt(s^2 - X^2)
        prompt: |
          A small plane moves through the air at @{s} km/h. A wind of @{w} km/h blows toward the direction @{T}° north of east. The pilot steers so that the plane travels **due north** over the ground. What is its speed over the ground?
        number:
          answer: N + Y
          decimals: 1
          unit: km/h
          slips:
            - value: s + Y
              why: That spends the whole airspeed on going north. Part of it must cancel the wind's push to the east.
            - value: sqrt(X^2 + (s + Y)^2)
              why: That points the nose due north, so the plane would drift east of its course.
            - value: N
              why: That is only the plane's own northward component. The wind has one too.
        verify: 'near(abs(polar(answer, 90) - polar(w, T)), s)'
        steps:
          - title: Resolve the wind across and along the course
            text: |
              Its eastward and northward parts, in km/h, are
              $$@{w}\cos(@{T}^\circ) \approx @{fix(X, 2)}$$
              $$@{w}\sin(@{T}^\circ) \approx @{fix(Y, 2)}$$
          - title: Cancel the sideways part
            text: |
              The plane's own velocity needs a westward component of @{fix(X, 2)} km/h. Its magnitude is @{s}, so its northward component is
              $$\sqrt{@{s}^2 - @{fix(X, 2)}^2} \approx @{fix(N, 2)}$$
          - title: Add the two northward parts
            text: |
              Nothing is left sideways, so this sum is the whole ground speed.
              $$@{fix(N, 2)} + @{fix(Y, 2)} \approx @{fix(N + Y, 1)}\ \text{km/h}$$
        takeaway: When the direction of a resultant is known, set the total component across that direction to zero.
  - id: the-dot-product
    title: The Dot Product
    cards:
      - title: A product that measures an angle
        text: |
          The **dot product** multiplies matching components and adds the results.
          $$\langle a, b \rangle \cdot \langle c, d \rangle = ac + bd$$
          It gives the angle $\theta$ between two vectors placed **tail to tail**.
          $$\cos\theta = \frac{\mathbf{u} \cdot \mathbf{v}}{|\mathbf{u}|\,|\mathbf{v}|}$$
          For $\langle 2, 0 \rangle$ and $\langle 3, 4 \rangle$, the dot product is 6 and the lengths are 2 and 5. So $\cos\theta = 0.6$, and $\theta \approx 53.1^\circ$. Nonzero vectors are **perpendicular** exactly when their dot product is 0.
      - title: The shadow of one vector on another
        text: |
          The **scalar component** of $\mathbf{u}$ along $\mathbf{v}$ is the signed length of its shadow on the line of $\mathbf{v}$.
          $$|\mathbf{u}|\cos\theta = \frac{\mathbf{u} \cdot \mathbf{v}}{|\mathbf{v}|}$$
          It is negative if the shadow points backward. The rest of $\mathbf{u}$ is perpendicular to $\mathbf{v}$, so the two parts are the legs of a right triangle.

          For $\mathbf{u} = \langle 1, 2 \rangle$ and $\mathbf{v} = \langle 4, 3 \rangle$, the component is $10/5 = 2$.
        figures:
          - alt: Vectors u and v share a tail. A dashed perpendicular from the tip of u meets v two units from the tail.
            diagram: |
              height 150
              arrow 0,0 4,3 "v" gray tip
              arrow 0,0 1,2 "u" blue tip
              line 1,2 1.6,1.2 dashed
              line 0,0 1.6,1.2 "2" orange thick below
              rightangle 1,2 1.6,1.2 4,3
    problems:
      - id: angle-between-two-vectors
        title: The angle between two vectors
        skill: 3
        variants:
          - {U: [3, 4], V: [-5, 2]}
          - {U: [2, -5], V: [-4, 1]}
          - {U: [6, 1], V: [-3, -4]}
        let:
          D: dot(U, V)
          C: D / (norm(U) * norm(V))
        prompt: |
          What is the angle between $\mathbf{u} = @{vec(U)}$ and $\mathbf{v} = @{vec(V)}$?
        number:
          answer: acosd(C)
          decimals: 1
          unit: °
          slips:
            - value: acosd(-C)
              why: That drops the sign of the dot product. A negative value means an obtuse angle.
            - value: acos(C)
              why: That is the angle in radians, not in degrees.
        verify: 'near(cosd(answer), cosd(atan2d(U[2], U[1]) - atan2d(V[2], V[1]))) and answer <= 180'
        steps:
          - title: Form the dot product
            text: |
              Pair $x$ with $x$ and $y$ with $y$.
              $$(@{U[1]})(@{V[1]}) + (@{U[2]})(@{V[2]}) = @{D}$$
          - title: Divide out both lengths
            text: |
              The squared components add up to @{dot(U, U)} for $\mathbf{u}$ and @{dot(V, V)} for $\mathbf{v}$.
              $$\cos\theta = \frac{@{D}}{\sqrt{@{dot(U, U)}}\sqrt{@{dot(V, V)}}} \approx @{fix(C, 4)}$$
          - title: Take the inverse cosine
            text: |
              The cosine is negative, so the angle is obtuse. In degree mode, $\theta \approx @{fix(acosd(C), 1)}^\circ$.
        takeaway: The sign of a dot product tells you whether the angle is under or over 90° before you calculate it.
      - id: wind-along-a-runway
        title: The wind along a runway
        skill: 4
        variants:
          - {W: [10, -20], V: [3, 4]}
          - {W: [25, 10], V: [4, -3]}
          - {W: [-13, 26], V: [5, 12]}
        let:
          D: dot(W, V)
          L: round(norm(V), 6)
        prompt: |
          The wind's velocity is $@{vec(W)}$ km/h, and a plane takes off in the direction of $@{vec(V)}$. What is the signed scalar component of the wind along that direction?
        number:
          answer: D / L
          unit: km/h
          slips:
            - value: D
              why: That is the dot product. It is too large by the length of the direction vector, @{L}.
            - value: D / L^2
              why: That divides by the squared length, which gives a multiple of the direction vector and not a speed.
            - value: D / norm(W)
              why: That divides by the wind's magnitude, which projects the runway onto the wind.
        verify: 'near(answer, norm(W) * cos(atan2(W[2], W[1]) - atan2(V[2], V[1])))'
        steps:
          - title: Dot the wind with the takeoff direction
            text: |
              This picks out the part of the wind that lines up with the runway.
              $$(@{W[1]})(@{V[1]}) + (@{W[2]})(@{V[2]}) = @{D}$$
          - title: Remove the length of the direction vector
            text: |
              Only its direction should matter, so divide by $\sqrt{@{V[1]}^2 + @{abs(V[2])}^2} = @{L}$.
              $$\frac{@{D}}{@{L}} = @{D / L}\ \text{km/h}$$
          - title: Interpret the sign
            text: |
              The component is @{D > 0 ? "positive, so the plane has a tailwind" : "negative, so the plane has a headwind"} of @{abs(D / L)} km/h.
        takeaway: For a component along a direction, divide the dot product by the length of that direction's vector.
      - id: angle-of-a-triangle
        title: An angle from three vertices
        skill: 3
        kind: chain
        variants:
          - {A: [1, 5], B: [2, 1], C: [7, 3]}
          - {A: [4, 6], B: [1, 2], C: [7, 1]}
          - {A: [1, 4], B: [3, 1], C: [7, 2]}
        let:
          U: A - B
          V: C - B
          K: dot(U, V) / (norm(U) * norm(V))
        prompt: |
          A triangle has the vertices $A(@{A})$, $B(@{B})$ and $C(@{C})$. What is its interior angle at $B$?
        figures:
          - alt: A triangle with vertices A at (@{A[1]}, @{A[2]}), B at (@{B[1]}, @{B[2]}) and C at (@{C[1]}, @{C[2]}).
            plot: |
              x 0..8 "x" step=1
              y 0..7 "y" step=1
              axes equal
              polygon @{A[1]},@{A[2]} @{B[1]},@{B[2]} @{C[1]},@{C[2]} fill
              point @{A[1]},@{A[2]} "A" above
              point @{B[1]},@{B[2]} "B" below-left
              point @{C[1]},@{C[2]} "C" right
        number:
          answer: acosd(K)
          decimals: 1
          unit: °
          slips:
            - value: acosd(-K)
              why: That uses one vector pointing into $B$ and one pointing out, which gives the exterior angle.
            - value: acosd(dot(A, C) / (norm(A) * norm(C)))
              why: That uses the coordinates of $A$ and $C$ as the vectors, which gives an angle at the origin.
        verify: 'near(norm(A - C)^2, norm(A - B)^2 + norm(C - B)^2 - 2 * norm(A - B) * norm(C - B) * cosd(answer))'
        steps:
          - title: Form two vectors that start at the vertex
            text: |
              Subtract the coordinates of $B$ from each of the others.
              $$\begin{aligned} \overrightarrow{BA} &= @{vec(U)} \\ \overrightarrow{BC} &= @{vec(V)} \end{aligned}$$
          - title: Find their dot product and lengths
            text: |
              The lengths are $\sqrt{@{dot(U, U)}}$ and $\sqrt{@{dot(V, V)}}$, and the dot product is
              $$(@{U[1]})(@{V[1]}) + (@{U[2]})(@{V[2]}) = @{dot(U, V)}$$
          - title: Turn them into the angle
            text: |
              Dividing by both lengths leaves the cosine.
              $$\frac{@{dot(U, V)}}{\sqrt{@{dot(U, U)}}\sqrt{@{dot(V, V)}}} \approx @{fix(K, 4)}$$
              So the angle at $B$ is about @{fix(acosd(K), 1)}°.
        takeaway: For an interior angle, both vectors must point away from the vertex.
      - id: make-it-perpendicular
        title: Adjusting a vector to a right angle
        skill: 3
        kind: chain
        variants:
          - {U: [5, 4], V: [1, -2], W: [2, 3]}
          - {U: [7, -1], V: [3, 1], W: [1, -1]}
          - {U: [2, 9], V: [-3, 2], W: [4, 1]}
        let:
          p: dot(U, W)
          q: dot(V, W)
        prompt: |
          Let $\mathbf{u} = @{vec(U)}$, $\mathbf{v} = @{vec(V)}$ and $\mathbf{w} = @{vec(W)}$. For what number $k$ is $\mathbf{u} + k\mathbf{v}$ perpendicular to $\mathbf{w}$?
        number:
          answer: -p / q
          slips:
            - value: p / q
              why: That makes the two terms of the dot product equal. They must add up to 0.
            - value: (U[2] * W[1] - U[1] * W[2]) / (V[1] * W[2] - V[2] * W[1])
              why: That makes the components proportional to those of $\mathbf{w}$, so the vectors are parallel.
        verify: 'S = U + answer * V; near(norm(S + W), norm(S - W))'
        steps:
          - title: Express the right angle as an equation
            text: |
              The dot product with $\mathbf{w}$ must be 0, and it distributes over the sum.
              $$\mathbf{u} \cdot \mathbf{w} + k(\mathbf{v} \cdot \mathbf{w}) = 0$$
          - title: Evaluate the two dot products
            text: |
              For $\mathbf{u}$ and then $\mathbf{v}$, they are
              $$(@{U[1]})(@{W[1]}) + (@{U[2]})(@{W[2]}) = @{p}$$
              $$(@{V[1]})(@{W[1]}) + (@{V[2]})(@{W[2]}) = @{q}$$
          - title: Solve the linear equation
            text: |
              From $@{p} @{term(q, "k")} = 0$, we get $k = @{-p / q}$. The vector is then $@{vec(round(U - p / q * V, 6))}$.
        takeaway: Setting a dot product to zero turns a right angle into an equation that you can solve.
      - id: closest-pass-of-a-boat
        title: How close a boat comes to a buoy
        skill: 4
        kind: chain
        variants:
          - {S: [1, 2], V: [4, 3], P: [6, 12]}
          - {S: [2, 1], V: [3, 4], P: [13, 9]}
          - {S: [-1, 3], V: [4, -3], P: [8, 0]}
        let:
          U: P - S
          c: dot(U, V) / 5
          d: round(sqrt(dot(U, U) - c^2), 6)
        prompt: |
          On a chart marked in kilometers, a boat starts at $(@{S})$ and sails straight in the direction of $@{vec(V)}$. How close does it come to a buoy at $(@{P})$?
        number:
          answer: d
          unit: km
          slips:
            - value: c
              why: That is how far the boat sails before it is closest, not its distance from the buoy.
            - value: norm(U)
              why: That is the distance to the buoy at the start.
        verify: 'g(t) = norm(S + t * V - P); near(answer, g(argmin(g, 0, 20)))'
        steps:
          - title: Find the vector from the start to the buoy
            text: |
              Subtracting the positions gives $@{vec(U)}$, whose squared length is @{dot(U, U)}.
          - title: Find how much of it lies along the course
            text: |
              Dot it with the direction vector, and divide by that vector's length, 5.
              $$\frac{(@{U[1]})(@{V[1]}) + (@{U[2]})(@{V[2]})}{5} = @{c}\ \text{km}$$
          - title: Find the part that sailing cannot remove
            text: |
              After @{c} km, the buoy is directly to one side of the boat. That gap is the other leg of a right triangle.
              $$\sqrt{@{dot(U, U)} - @{c}^2} = @{d}\ \text{km}$$
        takeaway: The distance from a point to a line is what remains after removing the component along the line.
  - id: parametric-curves
    title: Parametric Curves
    cards:
      - title: A curve with a clock
        text: |
          **Parametric equations** give both $x$ and $y$ in terms of a third variable, often the time $t$. To see the path alone, **eliminate** $t$.

          If $x = \sqrt{t}$ and $y = t + 1$, then $t = x^2$, so $y = x^2 + 1$. A root is never negative, so only the half with $x \ge 0$ is traced.

          With sines and cosines, use an identity instead, such as $\cos^2 t + \sin^2 t = 1$ or $\cos 2t = 1 - 2\sin^2 t$.
      - title: Steady motion on a line or a circle
        text: |
          A point that starts at $(x_0, y_0)$ with the constant velocity $\langle a, b \rangle$ follows $x = x_0 + at$ and $y = y_0 + bt$.

          On a circle with center $(h, k)$ and radius $r$,
          $$\begin{aligned} x &= h + r\cos\theta \\ y &= k + r\sin\theta \end{aligned}$$
          The angle $\theta$ is 0 at the rightmost point. If a lap takes the time $T$, the angle moves $2\pi t/T$ from its starting value. **Add** this for counterclockwise motion, and **subtract** it for clockwise.
        figures:
          - alt: A point on a circle of radius r lies at the angle θ counterclockwise from the rightmost point.
            diagram: |
              height 140
              circle 0,0 3 blue
              line 0,0 3,0 dashed
              line 0,0 3<55 "r"
              angle 3,0 0,0 3<55 "θ"
              point 0,0 "(h, k)" below
              point 3<55 "(x, y)"
    problems:
      - id: eliminate-a-linear-parameter
        title: The path of a moving point
        skill: 5
        variants:
          - {h: 2, b: 3}
          - {h: 3, b: 2}
          - {h: 1, b: 5}
        prompt: |
          A point moves so that $x = t - @{h}$ and $y = t^2 + @{b}t$, for all real $t$. Which equation describes its path?
        choice:
          show: $y = @{poly(it)}$
          right: {value: '[1, 2 * h + b, h^2 + b * h]'}
          wrong:
            - value: '[1, b - 2 * h, h^2 - b * h]'
              why: That replaces $t$ with $x - @{h}$. Solving for $t$ gives $x + @{h}$.
            - value: '[1, b, h^2 + b * h]'
              why: That squares $x + @{h}$ term by term and loses the middle term, $@{2 * h}x$.
            - value: '[1, 2 * h + b, h^2]'
              why: That shifts only the squared $t$. The $t$ in $@{b}t$ must become $x + @{h}$ too.
        verify: 'sameFn(f(t) = answer[1] * (t - h)^2 + answer[2] * (t - h) + answer[3], g(t) = t^2 + b * t)'
        steps:
          - title: Solve the simpler equation for the parameter
            text: |
              The equation for $x$ is linear, so it gives one value of $t$ for every $x$, namely $t = x + @{h}$.
          - title: Replace the parameter everywhere in the other equation
            text: |
              It appears twice.
              $$y = (x + @{h})^2 + @{b}(x + @{h})$$
          - title: Expand and collect
            text: |
              Add $@{poly([1, 2 * h, h^2])}$ and $@{poly([b, b * h])}$ to get the parabola
              $$y = @{poly([1, 2 * h + b, h^2 + b * h])}$$
        takeaway: Solve for the parameter in whichever equation is easier, and substitute it into the other.
      - id: straight-flight-equations
        title: Equations for a straight flight
        skill: 6
        variants:
          - {A: [4, 8], B: [16, -12], T: 4}
          - {A: [-6, 3], B: [9, 12], T: 3}
          - {A: [10, -5], B: [-5, 15], T: 5}
        let:
          V: (B - A) / T
        prompt: |
          A drone flies at a constant velocity. It is at $(@{A})$ when $t = 0$ and at $(@{B})$ when $t = @{T}$. Which pair gives its position $(x, y)$ at time $t$?
        choice:
          show: $(@{it[1]} @{term(it[3], "t")},\ @{it[2]} @{term(it[4], "t")})$
          right: {value: 'concat(A, V)'}
          wrong:
            - value: concat(A, B - A)
              why: That follows the right line, but it covers the whole trip by $t = 1$.
            - value: concat(A, B / T)
              why: That divides the final position by the time. Velocity comes from the change in position.
            - value: concat(A, -V)
              why: That subtracts the end from the start, which sends the drone the opposite way.
        verify: 'answer[1:2] == A and answer[1:2] + T * answer[3:4] == B'
        steps:
          - title: Find the displacement over the trip
            text: |
              End minus start gives $@{vec(B - A)}$.
          - title: Spread it evenly over the time
            text: |
              Dividing by @{T} gives the velocity, $@{vec(V)}$, which is the change in each unit of time.
          - title: Add the motion to the starting point
            text: |
              Each coordinate starts at its value for $t = 0$.
              $$\begin{aligned} x &= @{A[1]} @{term(V[1], "t")} \\ y &= @{A[2]} @{term(V[2], "t")} \end{aligned}$$
        takeaway: In straight, steady motion, each coordinate is its starting value plus its velocity times the time.
      - id: four-trigonometric-paths
        title: Four paths built from sines and cosines
        skill: 5
        kind: chain
        prompt: |
          Each pair gives a point $(x, y)$ as $t$ runs through all real numbers. Match it to the curve that is traced.
        match:
          - left: $(3\cos t,\ 2\sin t)$
            right: An ellipse with unequal axes
            why: The two coordinates are stretched by different amounts.
          - left: $(\sin 2t,\ \cos 2t)$
            right: A circle
            why: The squares add up to 1, and doubling $t$ only changes the speed.
          - left: $(\cos^2 t,\ \sin^2 t)$
            right: A line segment
            why: The coordinates themselves add up to 1, and neither can be negative.
          - left: $(\sin t,\ \cos 2t)$
            right: Part of a parabola
            why: The double-angle identity gives $y = 1 - 2x^2$, with $x$ between $-1$ and 1.
        verify: 'sameFn("cos(2*x)", "1 - 2*sin(x)^2") and sameFn("sin(x)^2", "1 - cos(x)^2")'
        steps:
          - title: Look for a sine and a cosine of the same angle
            text: |
              Isolate them, square and add. The pair $(\sin 2t, \cos 2t)$ gives the circle $x^2 + y^2 = 1$, while $(3\cos t, 2\sin t)$ gives the ellipse
              $$\frac{x^2}{9} + \frac{y^2}{4} = 1$$
          - title: Notice when the squaring is already done
            text: |
              For $(\cos^2 t, \sin^2 t)$, the same identity says $x + y = 1$. Since $0 \le x \le 1$, only a segment of that line is traced.
          - title: Rewrite mixed angles as a single angle
            text: |
              For $(\sin t, \cos 2t)$, use $\cos 2t = 1 - 2\sin^2 t$. That gives $y = 1 - 2x^2$ for $-1 \le x \le 1$.
        takeaway: An identity gives the equation of a trigonometric path, and the ranges of x and y say how much of it is traced.
      - id: paths-that-cross
        title: Two robots and one crossing
        skill: 6
        kind: chain
        variants:
          - {A: [1, 2], U: [2, 1], B: [15, 0], V: [-1, 1], t: 4, s: 6}
          - {A: [2, 1], U: [3, 1], B: [22, -4], V: [-2, 1], t: 2, s: 7}
          - {A: [3, 4], U: [2, 1], B: [21, 1], V: [-1, 1], t: 5, s: 8}
        prompt: |
          Two robots set off at the same moment on a floor marked in meters. One starts at $(@{A})$ with the constant velocity $@{vec(U)}$ m/s. The other starts at $(@{B})$ with the constant velocity $@{vec(V)}$ m/s.

          Their paths cross. How many seconds apart do they pass the crossing point?
        number:
          answer: s - t
          unit: s
          slips:
            - value: '0'
              why: That assumes that crossing paths means meeting. No single time makes both coordinates agree.
            - value: s
              why: That is when the second robot arrives. The first passed the same point at @{t} s.
        verify: 'T = flatten(lusolve([[U[1], -V[1]], [U[2], -V[2]]], B - A)); near(answer, abs(T[1] - T[2])) and near(T[1], t)'
        steps:
          - title: Give each robot its own time variable
            text: |
              Let the first reach the crossing at time $t$ and the second at time $s$. Both coordinates must agree there.
              $$\begin{aligned} @{A[1]} @{term(U[1], "t")} &= @{lincomb([B[1], V[1]], ["", "s"])} \\ @{A[2]} + t &= @{lincomb([B[2], 1], ["", "s"])} \end{aligned}$$
          - title: Use the simpler equation to relate the times
            text: |
              The equation for $y$ gives $s = t + @{s - t}$. So the second robot gets there @{s - t} s after the first.
          - title: Check that the crossing lies ahead of both
            text: |
              Substituting into the equation for $x$ gives $@{U[1] - V[1]}t = @{(U[1] - V[1]) * t}$. So $t = @{t}$ and $s = @{s}$, and both give the point $(@{A + t * U})$.
        takeaway: Use separate parameters to find where paths cross, and one shared parameter to test for a collision.
      - id: seat-on-a-wheel
        title: Equations for a seat on a wheel
        skill: 6
        kind: chain
        variants:
          - {r: 20, g: 3, T: 8}
          - {r: 15, g: 2, T: 6}
          - {r: 30, g: 4, T: 12}
        let:
          k: r + g
        prompt: |
          A Ferris wheel has a radius of @{r} m, and its lowest point is at $(0, @{g})$. It turns **clockwise** once every @{T} minutes. A seat starts at the lowest point.

          With $x$ to the right, $y$ upward and $u = \pi t/@{T / 2}$, which pair gives the seat's position after $t$ minutes?
        figures:
          - alt: A wheel of radius @{r} m stands just above the ground. The seat is at its lowest point, and an arrow over the top points to the right.
            diagram: |
              height 170
              ground -5,0 5,0
              circle 0,3.5 3 blue
              line 0,3.5 3,3.5 "@{r} m" dashed
              point 0,3.5
              point 0,0.5 "seat" orange above
              curve -1.8,6.62 0,7.1 1.8,6.62 arrow
        choice:
          right:
            value: '["-r * sin(x)", "r + g - r * cos(x)"]'
            text: $(-@{r}\sin u,\ @{k} - @{r}\cos u)$
          wrong:
            - value: '["r * sin(x)", "r + g - r * cos(x)"]'
              text: $(@{r}\sin u,\ @{k} - @{r}\cos u)$
              why: That moves the seat to the right at first. On a clockwise wheel, the top moves right and the bottom moves left.
            - value: '["r * cos(x)", "r + g - r * sin(x)"]'
              text: $(@{r}\cos u,\ @{k} - @{r}\sin u)$
              why: That turns clockwise, but it starts at the rightmost point of the wheel.
            - value: '["-r * sin(x)", "g - r * cos(x)"]'
              text: $(-@{r}\sin u,\ @{g} - @{r}\cos u)$
              why: That uses the lowest point as the center, which would take the seat underground.
        verify: 'near(at(answer[1], 0.7) + 1i * at(answer[2], 0.7), (r + g) * 1i + (g * 1i - (r + g) * 1i) * exp(-0.7i))'
        steps:
          - title: Locate the center and the angle turned
            text: |
              The center is one radius above the lowest point, at $(0, @{k})$. In $t$ minutes, the wheel turns through $2\pi t/@{T}$, which is $u$.
          - title: Build the height from where it starts
            text: |
              The height starts at its minimum, as an upside-down cosine does.
              $$y = @{k} - @{r}\cos u$$
          - title: Let the direction of turning fix the other sign
            text: |
              The $x$-coordinate starts at its middle value, like a sine. A clockwise quarter turn takes the seat from the bottom to the far **left**, so
              $$x = -@{r}\sin u$$
        takeaway: Check equations for circular motion at the start and after a quarter turn.
