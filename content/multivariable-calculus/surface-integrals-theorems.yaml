skills:
  - Find the divergence of a field and locate its sources
  - Find and interpret the curl of a field
  - Find the area of a parametrized surface or a graph
  - Find the flux through an oriented surface
  - Relate circulation to the flux of a curl with Stokes' theorem
  - Find outward flux with the divergence theorem
lessons:
  - id: divergence-and-curl
    title: Divergence and Curl
    cards:
      - title: Divergence measures outflow
        text: |
          Think of $\mathbf{F} = \langle P, Q, R \rangle$ as the velocity of a fluid. Its **divergence** is a number at each point, the net outflow per unit volume.
          $$\operatorname{div}\mathbf{F} = P_x + Q_y + R_z$$
          A point is a **source** if this is positive, and a **sink** if it is negative.

          For $\langle x^2, -4y, xy \rangle$, the divergence is $2x - 4$. So the sources are the points with $x > 2$.
      - title: Curl measures spin
        text: |
          The **curl** of a field is a vector. From top to bottom, its components are
          $$\begin{bmatrix} R_y - Q_z \\ P_z - R_x \\ Q_x - P_y \end{bmatrix}$$
          It points along the axis about which a tiny paddle wheel spins fastest. A positive $z$-component means counterclockwise, seen from above. The whirl $\langle -y, x, 0 \rangle$ has the curl $\langle 0, 0, 2 \rangle$.

          Since mixed partials agree, a smooth gradient has no curl, and a smooth curl has no divergence.
        figures:
          - alt: Arrows circle the origin counterclockwise and grow longer with distance.
            plot: |
              x -3.6..3.6 "x" bare
              y -2.6..2.6 "y" bare
              axes equal nogrid
              vectors -y, x step=1
    problems:
      - id: divergence-at-a-point
        title: The outflow at a point
        skill: 1
        variants:
          - {k: 3, P: [2, 1, 3]}
          - {k: 2, P: [3, 4, 1]}
          - {k: 4, P: [1, -2, 2]}
        let:
          A: 2 * P[1] * P[2]
          B: -2 * k * P[2] * P[3]
          C: 3 * P[1] * P[3]^2
        prompt: |
          Find the divergence of $\mathbf{F} = \langle x^2y,\ -@{k}y^2z,\ xz^3 \rangle$ at $(@{P})$.
        number:
          answer: A + B + C
          slips:
            - value: P[1]^2 * P[2] - k * P[2]^2 * P[3] + P[1] * P[3]^3
              why: That adds the components themselves, not their rates of change.
            - value: A - B + C
              why: That subtracts the middle partial, as in a determinant. A divergence adds all three.
        verify: 'F(w) = [w[1]^2*w[2], -k*w[2]^2*w[3], w[1]*w[3]^3]; G(n) = dot(F(P + n) - F(P - n), n)/2e-8; near(answer, G([1e-4, 0, 0]) + G([0, 1e-4, 0]) + G([0, 0, 1e-4]), 1e-5)'
        steps:
          - title: Differentiate each component in its own direction
            text: |
              Each of these compares the flow out of one face of a tiny box with the flow into the opposite face.
              $$\operatorname{div}\mathbf{F} = 2xy - @{2 * k}yz + 3xz^2$$
          - title: Evaluate at the point
            text: |
              The three terms add up to a single number.
              $$@{A} @{signed(B)} @{signed(C)} = @{A + B + C}$$
          - title: Interpret the sign
            text: |
              @{A + B + C > 0 ? "More flows out of a tiny box there than flows in, so the point is a source." : "More flows into a tiny box there than flows out, so the point is a sink."}
        takeaway: Divergence pairs each component with its own variable, and gives a scalar.
      - id: curl-at-a-point
        title: The spin at a point
        skill: 2
        variants:
          - {k: 3, P: [1, 2, 4]}
          - {k: 2, P: [3, 1, 2]}
          - {k: 4, P: [2, 3, 1]}
        let:
          A: 2 * P[2] - k * P[1]
          B: 2 * P[3] - 1
          C: k * P[3]
        prompt: |
          What is the curl of $\mathbf{F} = \langle z^2,\ @{k}xz,\ x + y^2 \rangle$ at $(@{P})$?
        choice:
          show: '$@{vec(it)}$'
          right: {value: '[A, B, C]'}
          wrong:
            - value: '[A, -B, C]'
              why: That uses $R_x - P_z$ in the middle, missing the minus sign of a determinant's middle term.
            - value: '[-A, -B, -C]'
              why: That does every subtraction in the opposite order.
            - value: '[2*P[2] + k*P[1], B + 2, C]'
              why: That adds each pair of cross partials. Spin comes from their difference.
        verify: 'F(w) = [w[3]^2, k*w[1]*w[3], w[1] + w[2]^2]; L(u, v) = (dot(F(P + u) - F(P - u), v) - dot(F(P + v) - F(P - v), u))/2; norm(answer - [L([0, 1, 0], [0, 0, 1]), L([0, 0, 1], [1, 0, 0]), L([1, 0, 0], [0, 1, 0])]) < 1e-9'
        steps:
          - title: Find the spin about the x-axis
            text: |
              Call the components $P$, $Q$ and $R$. This spin involves only the other two directions.
              $$R_y - Q_z = 2y - @{k}x$$
          - title: Cycle the letters for the other two
            text: |
              Advance $x \to y \to z$ and $P \to Q \to R$, each wrapping around.
              $$\begin{aligned} P_z - R_x &= 2z - 1 \\ Q_x - P_y &= @{k}z \end{aligned}$$
          - title: Evaluate at the point
            text: |
              Substitute only now that all the derivatives are taken.
              $$\operatorname{curl}\mathbf{F} = @{vec([A, B, C])}$$
        takeaway: Cycling the letters turns one component of the curl into the next, with the signs already right.
      - id: four-second-derivatives
        title: One operator after another
        skill: 2
        prompt: |
          Let $f = x^2yz$ and $\mathbf{F} = \langle xy, yz, zx \rangle$. Match each expression to what it is.
        match:
          - left: $\operatorname{curl}(\nabla f)$
            right: The zero vector
            why: Each component is a difference of equal mixed partials.
          - left: $\operatorname{div}(\operatorname{curl}\mathbf{F})$
            right: The number zero
            why: The curl is $\langle -y, -z, -x \rangle$, and no component contains its own variable.
          - left: $\operatorname{div}(\nabla f)$
            right: A scalar that varies
            why: It is $f_{xx} + f_{yy} + f_{zz}$, which is $2yz$.
          - left: $\operatorname{curl}(\operatorname{div}\mathbf{F})$
            right: Not defined
            why: A divergence is a scalar, and a curl needs a vector field.
        steps:
          - title: Track what each operator takes and gives
            text: |
              A gradient turns a scalar into a vector, a divergence turns a vector into a scalar, and a curl turns a vector into a vector. So a curl cannot follow a divergence.
          - title: Look for mixed partials that cancel
            text: |
              The curl of a gradient has components like $f_{zy} - f_{yz}$, so it is the zero vector. In the divergence of a curl, six such terms cancel in pairs, leaving the number 0.
          - title: Work out the remaining expression
            text: |
              The gradient is $\langle 2xyz, x^2z, x^2y \rangle$. Its divergence has no mixed partials to cancel, and equals $2yz$.
        takeaway: Before calculating with div, grad and curl, check whether each stage is a scalar or a vector.
      - id: straight-flow-with-spin
        title: Reading a flow of parallel arrows
        skill: 2
        kind: chain
        variants:
          - {p: 0, q: 1, key: cw, grow: toward the top}
          - {p: -1, q: 0, key: sink, grow: toward the left}
          - {p: 0, q: -1, key: ccw, grow: toward the bottom}
        prompt: |
          A flow has no $z$-component, and looks like this in every level plane. Let $d$ be its divergence and $c$ the $z$-component of its curl. Which holds in the region shown?
        figures:
          - alt: Every arrow points to the right. The arrows get longer @{grow}, and do not change in the perpendicular direction.
            plot: |
              x 0..6 "x" bare
              y 0..4.6 "y" bare
              axes height=150 nogrid
              vectors 4 + (@{p})*0.9*(x - 3) + (@{q})*1.3*(y - 2), 0 step=1
        choice:
          pick: key
          options:
            - id: cw
              text: $d = 0$ and $c < 0$
              why: A clockwise spin would need the rightward flow to be faster above a point than below it.
            - id: ccw
              text: $d = 0$ and $c > 0$
              why: A counterclockwise spin would need the rightward flow to be faster below a point than above it.
            - id: sink
              text: $d < 0$ and $c = 0$
              why: That would need the arrows to shorten along the direction of the flow.
            - id: source
              text: $d > 0$ and $c = 0$
              why: That would need the arrows to lengthen along the direction of the flow.
            - id: none
              text: $d = 0$ and $c = 0$
              why: Parallel arrows have neither divergence nor curl only if their lengths are equal too.
        verify: 'U(u, v) = 3 + p*u + q*v; net = U(1, 0) - U(-1, 0); turn = U(0, -1) - U(0, 1); answer == (net < 0 ? "sink" : (turn > 0 ? "ccw" : "cw"))'
        steps:
          - title: Reduce the formulas to the one component present
            text: |
              The field is $\langle P, 0, 0 \rangle$, where $P$ is the length of an arrow. So $d = P_x$ and $c = -P_y$.
          - title: Compare arrows along the flow
            text: |
              @{p == 0 ? "Along any row, the arrows are equal. As much leaves a small box as enters it, so the divergence is zero." : "Along any row, the arrows shorten toward the right. Less leaves a small box than enters it, so the divergence is negative."}
          - title: Compare arrows across the flow
            text: |
              @{q == 0 ? "In any column, the arrows are equal. A paddle wheel is pushed equally at its top and bottom, so the curl is zero." : (q > 0 ? "A paddle wheel is pushed to the right harder at its top than at its bottom. It turns clockwise, so this component of the curl is negative." : "A paddle wheel is pushed to the right harder at its bottom than at its top. It turns counterclockwise, so this component of the curl is positive.")}
        takeaway: In a parallel flow, a change of speed along the flow is divergence, and a change across it is curl.
      - id: sources-of-radial-field
        title: Where a radial flow has its sources
        skill: 1
        kind: chain
        variants:
          - {c: 12}
          - {c: 8}
          - {c: 20}
        prompt: |
          Let $\rho = \sqrt{x^2 + y^2 + z^2}$. The points where this field has a positive divergence fill a ball. Find its radius.
          $$\mathbf{F} = (@{c} - \rho)\langle x, y, z \rangle$$
        number:
          answer: 3 * c / 4
          slips:
            - value: c
              why: That is where the flow stops pointing outward. An outward flow that slows quickly enough is already a sink.
            - value: c / 2
              why: That is where the speed peaks. The spheres keep growing, so the total outflow rises for a while longer.
        verify: 'near(answer, argmax(f(s) = 4*pi*s^2*(c - s)*s, 0, c), 1e-4)'
        steps:
          - title: Differentiate one component
            text: |
              In $P = (@{c} - \rho)x$, both factors depend on $x$, and $\rho_x = x/\rho$.
              $$P_x = @{c} - \rho - \frac{x^2}{\rho}$$
          - title: Add the three matching terms
            text: |
              The other two have $y^2$ and $z^2$ in place of $x^2$, and the three squares add up to $\rho^2$.
              $$3(@{c} - \rho) - \rho = @{3 * c} - 4\rho$$
          - title: Find where the sum is positive
            text: |
              That needs $\rho < @{3 * c / 4}$. From there to $\rho = @{c}$ the flow still points outward, but less crosses each larger sphere.
        takeaway: Pointing outward does not make a source, since divergence compares what leaves with what arrives.
  - id: area-and-flux
    title: Surface Area and Flux
    cards:
      - title: A surface is tiled by parallelograms
        text: |
          On a surface $\mathbf{r}(u, v)$, small steps in the two parameters span a parallelogram. The vector $\mathbf{N} = \mathbf{r}_u \times \mathbf{r}_v$ is normal to it, and its area is
          $$dS = |\mathbf{N}|\,du\,dv$$
          For a graph $z = g(x, y)$, with $x$ and $y$ as the parameters,
          $$\mathbf{N} = \langle -g_x, -g_y, 1 \rangle$$
          The cone $z = \sqrt{x^2 + y^2}$ has slope 1, so $|\mathbf{N}| = \sqrt{2}$. Every piece of it has $\sqrt{2}$ times the area of its shadow.
      - title: Flux counts what passes through
        text: |
          Choose a unit normal $\mathbf{n}$ to say which way through a surface is positive. The **flux** is $\iint \mathbf{F} \cdot \mathbf{n}\,dS$. The length of $\mathbf{N}$ cancels, which leaves
          $$\iint \mathbf{F} \cdot \mathbf{N}\,du\,dv$$
          Evaluate $\mathbf{F}$ **on the surface**, and negate $\mathbf{N}$ if it points the wrong way.

          On $z = 2x$, the upward normal is $\mathbf{N} = \langle -2, 0, 1 \rangle$. For $\mathbf{F} = \langle 1, 0, 3z \rangle$, the dot product is $6x - 2$. Over $0 \le x, y \le 1$, the flux is 1.
    problems:
      - id: slanted-cut-of-pipe
        title: A slanted cut across a cylinder
        skill: 3
        variants:
          - {N: [2, 1, 2], R: 4}
          - {N: [2, 6, 3], R: 3}
          - {N: [4, 7, 4], R: 2}
        let:
          L: norm(N)
        prompt: |
          What is the area of the part of the plane $@{lincomb(N, ["x", "y", "z"])} = 24$ that lies inside the cylinder $x^2 + y^2 = @{R^2}$?
        figures:
          - alt: A sketch shows a tilted, shaded ellipse cutting across an upright cylinder.
            plot: |
              x -3.5..3.5 hidden
              y -0.5..3.1 hidden
              axes equal nogrid
              param cos(t), 0.2*sin(t) gray
              param cos(t), 0.8 - 0.3*cos(t) + 0.25*sin(t) orange fill
              line -1,0 -1,1.1 gray
              line 1,0 1,0.5 gray
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 'R^2 * L / N[3]'}
          wrong:
            - value: R^2
              why: That is the area of the shadow. A tilted surface is larger than its shadow.
            - value: R^2 * L
              why: That uses the plane's coefficients as the normal without scaling its $z$-component to 1.
            - value: R^2 * L^2 / N[3]^2
              why: That integrates $1 + z_x^2 + z_y^2$ without taking its square root.
        verify: 'P(t) = [R*cos(t), R*sin(t), -R*(N[1]*cos(t) + N[2]*sin(t))/N[3]]; g(t) = norm(P(t)); near(answer, g(argmax(g, 0, pi))*g(argmin(g, 0, pi)), 1e-5)'
        steps:
          - title: Write the plane as a graph
            text: |
              Solving for $z$ divides by @{N[3]}, so the slopes are
              $$z_x = @{frac(-N[1], N[3])}, \quad z_y = @{frac(-N[2], N[3])}$$
          - title: Find how much the tilt stretches area
            text: |
              The factor is the length of $\langle -z_x, -z_y, 1 \rangle$.
              $$\sqrt{@{frac(N[1]^2, N[3]^2)} + @{frac(N[2]^2, N[3]^2)} + 1} = @{frac(L, N[3])}$$
          - title: Apply it to the shadow
            text: |
              The factor is constant, and the shadow is a disk of radius @{R}.
              $$@{frac(L, N[3])} \cdot @{R^2}\pi = @{pifrac(R^2 * L, N[3])}$$
        takeaway: The area of a piece of a plane is a constant multiple of the area of its shadow.
      - id: flux-through-triangle
        title: Flux through a triangle
        skill: 4
        variants:
          - {a: 3, k: 4}
          - {a: 2, k: 7}
          - {a: 6, k: 3}
        let:
          F: (k + 2) * a^3 / 6
        prompt: |
          Find the upward flux of $\mathbf{F} = \langle @{k}x, y, z \rangle$ through the part of the plane $x + y + z = @{a}$ in the first octant.
        figures:
          - alt: A triangle joins three points on the positive axes. Its normal points up and away from the origin.
            diagram: |
              height 160
              arrow 0,0 -2.6,-1.7 "x" gray thin
              arrow 0,0 4.4,0 "y" gray thin
              arrow 0,0 0,4.3 "z" gray thin
              polygon -1.85,-1.21 3.4,0 0,3.4 blue fill
              arrow 0.7,0.9 2.5,2.9 "n" orange
              point 0.7,0.9
        number:
          answer: F
          slips:
            - value: (k + 1) * a^3 / 6
              why: That sets $z = 0$, as on the shadow. The field must be evaluated on the slanted surface.
            - value: -k * a^3 / 6
              why: That uses the normal $\langle -1, -1, 1 \rangle$. The slopes are $-1$, and the normal negates them.
        verify: 'near(answer, (k + 1 + 1)*integrate(f(w) = (a - w)^2/2, 0, a))'
        steps:
          - title: Find the upward normal of the graph
            text: |
              For $z = @{a} - x - y$, both slopes are $-1$, so $\mathbf{N} = \langle 1, 1, 1 \rangle$.
          - title: Evaluate the flow across the surface
            text: |
              Replace $z$ by its value on the plane.
              $$\begin{aligned} \mathbf{F} \cdot \mathbf{N} &= @{k}x + y + z \\ &= @{k - 1}x + @{a} \end{aligned}$$
          - title: Integrate over the triangular shadow
            text: |
              The strip at $x$ has length $@{a} - x$.
              $$\begin{aligned} &\int_0^{@{a}} (@{k - 1}x + @{a})(@{a} - x)\,dx \\ &= @{k - 1} \cdot \frac{@{a}^3}{6} + \frac{@{a}^3}{2} = @{F} \end{aligned}$$
        takeaway: You integrate over the shadow, but you evaluate the field on the surface.
      - id: area-of-twisted-sheet
        title: The area of a twisted sheet
        skill: 3
        kind: chain
        variants:
          - {q: 4}
          - {q: 6}
          - {q: 8}
        let:
          S: (q^2 - 4) / 2
        prompt: |
          What is the area of this surface, for $u^2 + v^2 \le @{S}$?
          $$\mathbf{r}(u, v) = \langle u + v,\ u - v,\ uv \rangle$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: (q^3 - 8) / 3}
          wrong:
            - value: q^3 / 3
              why: That drops the lower limit, where the expression under the root is 4 and not 0.
            - value: 2 * S
              why: That keeps only the normal's $z$-component, which gives the area of the shadow.
            - value: 4 * S + S^2
              why: That integrates the squared length of the normal.
        verify: 'near(answer, integrate(f(s) = 2*s*sqrt(1 + s^2/4), 0, sqrt(q^2 - 4)))'
        steps:
          - title: Cross the two tangent vectors
            text: |
              They are $\mathbf{r}_u = \langle 1, 1, v \rangle$ and $\mathbf{r}_v = \langle 1, -1, u \rangle$.
              $$\mathbf{N} = \langle u + v,\ v - u,\ -2 \rangle$$
          - title: Find the area of a small tile
            text: |
              When the components are squared and added, the terms in $uv$ cancel.
              $$|\mathbf{N}| = \sqrt{4 + 2(u^2 + v^2)}$$
          - title: Use polar coordinates for the parameters
            text: |
              With $s^2 = u^2 + v^2$, the area is
              $$2\pi\int_0^{\sqrt{@{S}}} s\sqrt{4 + 2s^2}\,ds$$
          - title: Evaluate by substitution
            text: |
              The antiderivative is $\tfrac16(4 + 2s^2)^{3/2}$, and the root runs from 2 to @{q}.
              $$\frac{2\pi}{6}(@{q^3} - 8) = @{pifrac(q^3 - 8, 3)}$$
        takeaway: A surface's area is an ordinary double integral over its parameters, open to all the usual methods.
      - id: flux-through-cylinder-wall
        title: Flux through the wall of a cylinder
        skill: 4
        kind: chain
        variants:
          - {R: 2, H: 4}
          - {R: 5, H: 4}
          - {R: 3, H: 6}
        let:
          J: H^2 / 2 + H
        prompt: |
          What is the flux of $\mathbf{F} = \langle xz, y, z^2 \rangle$ away from the $z$-axis, through the open tube $x^2 + y^2 = @{R^2}$, $0 \le z \le @{H}$?
        figures:
          - alt: An upright tube is open at both ends. Normal arrows point horizontally out of its wall.
            diagram: |
              height 140
              ellipse 0,3 1.5 0.45 blue
              arc 0,0 1.5 180..360 ry=0.45 blue
              arc 0,0 1.5 0..180 ry=0.45 gray dashed
              line -1.5,0 -1.5,3 blue
              line 1.5,0 1.5,3 blue
              arrow 1.5,1.5 2.8,1.5 "n" orange
              arrow -1.5,1.5 -2.8,1.5 "n" orange
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: R^2 * J}
          wrong:
            - value: R * J
              why: That takes $dS$ as $d\theta\,dz$. A strip of the wall has the width $@{R}\,d\theta$.
            - value: 2 * R^2 * J
              why: That integrates $\cos^2\theta$ and $\sin^2\theta$ to $2\pi$ each. Each gives only $\pi$.
            - value: R^2 * (J + H^2)
              why: That is the flux out of a closed can, including what passes through its lid.
        verify: 'near(answer + R^2*H^2, R^2*integrate(f(w) = 3*w + 1, 0, H))'
        steps:
          - title: Read the normal and the area element from the shape
            text: |
              On the wall, $x = @{R}\cos\theta$ and $y = @{R}\sin\theta$. The unit normal is $\langle \cos\theta, \sin\theta, 0 \rangle$, and $dS = @{R}\,d\theta\,dz$.
          - title: Find the flow across the wall
            text: |
              The vertical component $z^2$ slides along the wall and never crosses it.
              $$\mathbf{F} \cdot \mathbf{n} = @{R}z\cos^2\theta + @{R}\sin^2\theta$$
          - title: Integrate around and then up
            text: |
              Each square integrates to $\pi$ over a full turn.
              $$@{R^2}\pi\int_0^{@{H}} (z + 1)\,dz = @{R^2 * J}\pi$$
        takeaway: On a cylinder or a sphere, geometry gives the normal and the area element without a cross product.
      - id: point-source-through-disk
        title: A point source below a disk
        skill: 4
        kind: chain
        variants:
          - {h: 3, R: 4, k: 10}
          - {h: 4, R: 3, k: 15}
          - {h: 5, R: 12, k: 13}
        let:
          c: hypot(h, R)
        prompt: |
          Let $\rho$ be the distance from the origin. What is the upward flux of this field through the disk $x^2 + y^2 \le @{R^2}$ in the plane $z = @{h}$?
          $$\mathbf{F} = \frac{@{k}\langle x, y, z \rangle}{\rho^3}$$
        figures:
          - alt: Arrows fan out from the origin toward a level disk above it.
            diagram: |
              height 130
              ellipse 0,3 3 0.6 blue fill
              arrow 0,0 0,2.1 orange
              arrow 0,0 1.4,1.8 orange
              arrow 0,0 -1.4,1.8 orange
              point 0,0 "origin" below
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 2 * k * (c - h) / c}
          wrong:
            - value: k * R^2 / h^2
              why: That uses the field at the disk's center everywhere. Farther out, it is weaker and more slanted.
            - value: 2 * k
              why: That is the flux through the whole infinite plane, half of all that leaves the source.
            - value: '0'
              why: The divergence is zero away from the origin, but the disk is not a closed surface.
        verify: 'near(answer, integrate(f(t) = 2*k*sin(t), 0, atan(R/h)))'
        steps:
          - title: Find the component that crosses the disk
            text: |
              The normal is $\langle 0, 0, 1 \rangle$. At a distance $r$ from the disk's center, $z = @{h}$ and $\rho^2 = r^2 + @{h^2}$.
              $$\mathbf{F} \cdot \mathbf{n} = \frac{@{k * h}}{(r^2 + @{h^2})^{3/2}}$$
          - title: Add it over thin rings
            text: |
              Each ring has the area $2\pi r\,dr$.
              $$@{2 * k * h}\pi\int_0^{@{R}} \frac{r\,dr}{(r^2 + @{h^2})^{3/2}}$$
          - title: Evaluate at the center and the rim
            text: |
              The antiderivative is $-1/\rho$, and $\rho$ runs from @{h} to @{c}.
              $$@{2 * k * h}\pi\left(\frac{1}{@{h}} - \frac{1}{@{c}}\right) = @{pifrac(2 * k * (c - h), c)}$$
        takeaway: A field with no divergence can still have a flux through an open surface.
  - id: stokes-and-divergence-theorems
    title: Stokes' and Divergence Theorems
    cards:
      - title: What is made inside must flow out
        text: |
          Let $S$ be the **whole** boundary of a solid $E$, and let $\mathbf{F}$ be smooth throughout. The **divergence theorem** says that the outward flux through $S$ equals
          $$\iiint_E \operatorname{div}\mathbf{F}\,dV$$
          The field $\langle 2x, z, 3z \rangle$ has divergence 5, so its flux out of any solid of volume 4 is 20.

          For an open surface, add a simple lid to close it. Find the total flux, then subtract the outward flux through the lid.
      - title: Spin on a surface adds up along its rim
        text: |
          Let a surface $S$ have the boundary curve $C$. For a smooth field, **Stokes' theorem** says that the circulation around $C$ equals
          $$\iint_S \operatorname{curl}\mathbf{F} \cdot \mathbf{n}\,dS$$
          An upward normal goes with a rim that runs counterclockwise, seen from above. Use whichever side is easier, or any other surface with the same rim.

          If the curl is $\langle 0, 0, 3 \rangle$, its upward flux through any dome on the unit circle is $3\pi$, as it is through the flat disk.
        figures:
          - alt: A dome has an upward normal. The front of its circular rim runs to the right, which is counterclockwise from above.
            diagram: |
              height 140
              arc 0,0 2.5 0..180 blue
              arc 0,0 2.5 180..360 ry=0.7 orange midarrow
              arc 0,0 2.5 0..180 ry=0.7 orange dashed
              arrow 0,2.5 0,3.7 "n" green
              text 0,1.5 "S"
              text 2.7,-0.7 "C"
    problems:
      - id: flux-out-of-box
        title: Flux out of a box
        skill: 6
        variants:
          - {a: 3, b: 2, c: 4, k: 5}
          - {a: 4, b: 3, c: 2, k: 2}
          - {a: 2, b: 5, c: 3, k: 4}
        let:
          V: a * b * c
        prompt: |
          Find the outward flux of this field through the whole surface of the box $0 \le x \le @{a}$, $0 \le y \le @{b}$, $0 \le z \le @{c}$.
          $$\langle x^2 + e^{y},\ \sin z - @{k}y,\ xy \rangle$$
        number:
          answer: (a - k) * V
          slips:
            - value: (2 * a - k) * V
              why: That uses the divergence at $x = @{a}$ for the whole box.
            - value: a - k
              why: That is the average divergence, which is the flux per unit of volume.
        verify: 'P(u, v) = u^2 + exp(v); Q(v, w) = sin(w) - k*v; near(answer, c*integrate(f(v) = P(a, v) - P(0, v), 0, b) + a*integrate(g(w) = Q(b, w) - Q(0, w), 0, c))'
        steps:
          - title: Trade the six faces for the interior
            text: |
              The surface is closed, so the divergence theorem applies. A term without its component's own variable contributes nothing.
              $$\operatorname{div}\mathbf{F} = 2x - @{k}$$
          - title: Integrate in the one variable that appears
            text: |
              Across the box,
              $$\Big[x^2 - @{k}x\Big]_0^{@{a}} = @{a^2 - k * a}$$
          - title: Include the other two dimensions
            text: |
              They contribute their lengths.
              $$@{a^2 - k * a} \times @{b} \times @{c} = @{(a - k) * V}$$
              The sign shows that the net flow is @{a > k ? "outward" : "inward"}.
        takeaway: For a closed surface, look at the divergence before parametrizing anything.
      - id: flux-out-of-sphere
        title: Flux out of a sphere
        skill: 6
        kind: chain
        variants:
          - {R: 2, k: 5}
          - {R: 4, k: 5}
          - {R: 2, k: 15}
        prompt: |
          What is the outward flux of $\mathbf{F} = @{k}\langle xy^2, yz^2, zx^2 \rangle$ through the sphere $x^2 + y^2 + z^2 = @{R^2}$?
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 4 * k * R^5 / 5}
          wrong:
            - value: 4 * k * R^5 / 3
              why: That sets $x^2 + y^2 + z^2 = @{R^2}$ throughout the ball. It holds only on the surface.
            - value: 4 * k * R^3 / 3
              why: That leaves the factor $\rho^2$ out of the volume element.
            - value: 4 * k * R^4
              why: That integrates the divergence over the surface instead of the solid.
        verify: 'near(answer*pi, k*R^5*integrate(f(p) = sin(p)*integrate(g(t) = sin(p)^4*cos(t)^2*sin(t)^2 + sin(p)^2*cos(p)^2, 0, 2*pi), 0, pi), 1e-5)'
        steps:
          - title: Find the outflow per unit volume
            text: |
              Each component is linear in its own variable. With $\rho$ for the distance from the origin,
              $$@{k}(y^2 + z^2 + x^2) = @{k}\rho^2$$
          - title: Set up an integral through the ball
            text: |
              The divergence theorem uses the interior, where $\rho$ varies from 0 to @{R}. A thin shell has the volume $4\pi\rho^2\,d\rho$.
          - title: Add the shells
            text: |
              The divergence and the shell each bring $\rho^2$.
              $$\int_0^{@{R}} @{4 * k}\pi\rho^4\,d\rho = @{pifrac(4 * k * R^5, 5)}$$
        takeaway: Once a flux has become a volume integral, the surface's equation no longer simplifies the integrand.
      - id: circulation-around-tilted-loop
        title: Circulation around a tilted loop
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 9, m: 3, R: 2}
          - {a: 3, b: 2, m: 2, R: 3}
          - {a: 4, b: 3, m: 2, R: 2}
        let:
          D: b - a * m
        prompt: |
          The plane $z = @{m}y + 1$ meets the cylinder $x^2 + y^2 = @{R^2}$ in a loop, traced counterclockwise as seen from above. What is the circulation of this field around it?
          $$\mathbf{F} = \langle @{a}z + e^x,\ @{b}x,\ y \rangle$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: D * R^2}
          wrong:
            - value: b * R^2
              why: That uses a level disk, which does not have this tilted loop as its rim.
            - value: (b + a * m) * R^2
              why: That takes the normal as $\langle 0, @{m}, 1 \rangle$. An upward normal leans away from the uphill direction.
            - value: -D * R^2
              why: That uses the downward normal, which goes with a clockwise loop.
        verify: 'near(answer*pi, integrate(f(t) = -(a*(m*R*sin(t) + 1) + exp(R*cos(t)))*R*sin(t) + b*R^2*cos(t)^2 + m*R^2*sin(t)*cos(t), 0, 2*pi), 1e-5)'
        steps:
          - title: Choose a surface that has the loop as its rim
            text: |
              The simplest is the piece of the plane inside the cylinder. The counterclockwise rim calls for the upward normal.
              $$\mathbf{N} = \langle 0, -@{m}, 1 \rangle$$
          - title: Find the spin across that surface
            text: |
              The curl is $\langle 1, @{a}, @{b} \rangle$, with no trace of the exponential. Its dot product with $\mathbf{N}$ is
              $$-@{a * m} + @{b} = @{D}$$
          - title: Integrate over the shadow
            text: |
              The length of $\mathbf{N}$ already allows for the tilt, so Stokes' theorem needs only the area of the disk below.
              $$@{D} \cdot @{R^2}\pi = @{D * R^2}\pi$$
        takeaway: For a loop that lies in a plane, apply Stokes' theorem to the flat region inside it.
      - id: curl-through-cap
        title: The flux of a curl through a cap
        skill: 5
        kind: chain
        variants:
          - {R: 5, h: 3}
          - {R: 5, h: 4}
          - {R: 13, h: 12}
        let:
          s: sqrt(R^2 - h^2)
        prompt: |
          Let $S$ be the part of the sphere $x^2 + y^2 + z^2 = @{R^2}$ with $z \ge @{h}$. What is the upward flux of $\operatorname{curl}\mathbf{F}$ through $S$?
          $$\mathbf{F} = \langle -yz,\ xz,\ e^{xy} \rangle$$
        figures:
          - alt: A sketch shows a cap at the top of a sphere, with a level circular rim.
            diagram: |
              height 140
              arc 0,0 5 143..397 gray dashed
              arc 0,0 5 37..143 blue thick
              ellipse 0,3 3.95 0.6 orange
              text 3.3,5 "S"
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 2 * h * s^2}
          wrong:
            - value: 2 * h * R^2
              why: That gives the rim the sphere's radius. At height @{h}, its radius is only @{s}.
            - value: '0'
              why: The flux of a curl is zero through a closed surface, but this cap has a rim.
            - value: 2 * h * s
              why: That uses a unit tangent with $dt$, leaving out the speed @{s} along the rim.
        verify: 'near(answer, integrate(f(w) = 2*(3*w^2 - R^2), h, R))'
        steps:
          - title: Move the problem to the boundary
            text: |
              By Stokes' theorem, this flux is the counterclockwise circulation around the rim. There $z = @{h}$, so $x^2 + y^2 = @{s^2}$.
              $$\mathbf{r} = \langle @{s}\cos t,\ @{s}\sin t,\ @{h} \rangle$$
          - title: Simplify the field along the rim
            text: |
              The rim is level, so $dz = 0$ and the exponential does no work. What remains is
              $$@{h}(-y\,dx + x\,dy) = @{h * s^2}\,dt$$
          - title: Go once around
            text: |
              The squared sine and cosine have added to 1, so the integrand is constant.
              $$@{h * s^2} \cdot 2\pi = @{2 * h * s^2}\pi$$
        takeaway: The flux of a curl depends only on what the field does along the rim.
      - id: flux-through-open-dome
        title: Flux through an open dome
        skill: 6
        kind: chain
        variants:
          - {a: 2, k: 5}
          - {a: 2, k: 9}
          - {a: 4, k: 3}
        let:
          T: 3 * a^4 / 2
          B: k * a^2
        prompt: |
          What is the upward flux of this field through the part of the surface $z = @{a^2} - x^2 - y^2$ with $z \ge 0$?
          $$\langle x + \sin z,\ y + e^{-z},\ z + @{k} \rangle$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: T + B}
          wrong:
            - value: T
              why: That is the flux out of the closed solid, which includes its floor.
            - value: T - B
              why: That gives the floor an upward normal. Out of the solid, it points down.
            - value: B
              why: That swaps the dome for the flat disk, which would be safe only if the divergence were zero.
        verify: 'near(answer*pi, integrate(f(s) = s*sumOf(g(j) = 2*s*cos(j*pi/4)*(s*cos(j*pi/4) + sin(a^2 - s^2)) + 2*s*sin(j*pi/4)*(s*sin(j*pi/4) + exp(s^2 - a^2)) + a^2 - s^2 + k, 1, 8)*pi/4, 0, a), 1e-5)'
        steps:
          - title: Close the surface
            text: |
              The field is awkward on the dome, but its divergence is just 3. Add the disk of radius @{a} in the plane $z = 0$ as a floor.
          - title: Find the flux out of the enclosed solid
            text: |
              The solid's volume is
              $$2\pi\int_0^{@{a}} (@{a^2} - r^2)\,r\,dr = @{a^4 / 2}\pi$$
              So the dome and floor together let out $@{T}\pi$.
          - title: Find the outward flux through the floor
            text: |
              There the outward normal points **down** and $z = 0$, so $\mathbf{F} \cdot \mathbf{n} = -@{k}$. Over the area $@{a^2}\pi$, that is $-@{B}\pi$.
          - title: Remove the floor from the total
            text: |
              The dome lets out what enters through the floor, as well as what is made inside.
              $$@{T}\pi - (-@{B}\pi) = @{T + B}\pi$$
        takeaway: After closing a surface, subtract the added piece's flux, with its normal pointing out of the solid.
