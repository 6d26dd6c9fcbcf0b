skills:
  - Evaluate a triple integral over a box
  - Set up limits for a solid with flat faces
  - Integrate in cylindrical coordinates
  - Integrate in spherical coordinates
  - Find the Jacobian of a transformation
  - Simplify a multiple integral by changing variables
lessons:
  - id: boxes-and-flat-faces
    title: Integrating Through a Solid
    cards:
      - title: Three integrals for three dimensions
        text: |
          A triple integral adds up $f\,dV$ through a solid. It gives the volume when $f = 1$, and the mass when $f$ is a density.

          Over a box, a **product** of one-variable factors splits into three single integrals. For $xy^2$ on the box $[0, 2] \times [0, 3] \times [0, 5]$, these are 2, 9 and 5, so the total is 90. The missing variable still contributes its length.

          A term that is odd in $x$ integrates to zero if the solid is symmetric about the plane $x = 0$.
      - title: A column, then the shadow
        text: |
          The innermost limits are the surfaces where a column enters and leaves the solid. The other four limits describe the solid's **shadow**, seen along that column. They never contain the innermost variable.

          In the first octant under $x + 2y + z = 4$, an upright column has $0 \le z \le 4 - x - 2y$. It exists only where its top is above its bottom, so the shadow is the triangle $x + 2y \le 4$. That gives $0 \le x \le 4 - 2y$ and $0 \le y \le 2$.
        figures:
          - alt: A tetrahedron sits in the corner of the axes. An upright column runs from its shaded triangular floor to its slanted face.
            diagram: |
              height 160
              arrow 0,0 -2.6,-1.7 "x" gray thin
              arrow 0,0 4.4,0 "y" gray thin
              arrow 0,0 0,4.3 "z" gray thin
              polygon 0,0 -2,-1.3 3.4,0 gray fill thin
              polygon -2,-1.3 3.4,0 0,3.5 blue
              line 0.7,-0.25 0.7,1.3 orange thick
    problems:
      - id: mass-of-a-block
        title: The mass of an uneven block
        skill: 1
        variants:
          - {a: 2, b: 3, c: 4}
          - {a: 4, b: 2, c: 3}
          - {a: 5, b: 4, c: 2}
        let:
          P: a^2 * b * c / 2
          Q: a * b^2 * c^2 / 4
        prompt: |
          A block fills $0 \le x \le @{a}$, $0 \le y \le @{b}$, $0 \le z \le @{c}$, in centimeters. Its density is $x + yz$, in g/cm³. Find its mass.
        number:
          answer: P + Q
          unit: g
          slips:
            - value: a^2 / 2 + b^2 * c^2 / 4
              why: That integrates each term only over the variables that it contains. The others contribute their lengths.
            - value: (a + b * c) * a * b * c
              why: That gives the whole block the density of its densest corner.
        verify: 'near(answer, sumOf(s(j) = sumOf(r(m) = sumOf(q(n) = a*(j - 0.5)/4 + b*(m - 0.5)/4*c*(n - 0.5)/4, 1, 4), 1, 4), 1, 4)*a*b*c/64)'
        steps:
          - title: Split the density into products
            text: |
              The sum $x + yz$ does not factor. But each of its terms does, and over a box each becomes a product of three single integrals.
          - title: Integrate the term in x
            text: |
              The integrals in $y$ and $z$ give just the lengths @{b} and @{c}.
              $$\frac{@{a}^2}{2} \times @{b} \times @{c} = @{P}$$
          - title: Integrate the other term and add
            text: |
              For $yz$, it is $x$ that gives only a length.
              $$@{a} \times \frac{@{b}^2}{2} \times \frac{@{c}^2}{2} = @{Q}$$
              The mass is $@{P} + @{Q} = @{P + Q}$ g.
        takeaway: A variable that is absent from a term still multiplies it by the length of its interval.
      - id: symmetry-in-a-box
        title: A hard-looking integrand on a box
        skill: 1
        kind: chain
        variants:
          - {a: 1, b: 3, c: 2}
          - {a: 2, b: 3, c: 3}
          - {a: 3, b: 2, c: 4}
        prompt: |
          Let $B$ be the box $|x| \le @{a}$, $|y| \le @{b}$, $0 \le z \le @{c}$. Evaluate
          $$\iiint_B \left(x^3\cos(yz) + y^2z\right)dV$$
        number:
          answer: 2 * a * b^3 * c^2 / 3
          slips:
            - value: '0'
              why: The term $y^2z$ is odd in $z$, but the box is not symmetric about $z = 0$.
            - value: b^3 * c^2 / 3
              why: That skips the integral in $x$ for the term $y^2z$, which contributes the length @{2 * a}.
        verify: 'F(u, v, w) = u^3*cos(v*w) + v^2*w; near(answer, integrate(f(w) = integrate(g(v) = a*(F(-a, v, w) + 4*F(0, v, w) + F(a, v, w))/3, -b, b), 0, c), 1e-5)'
        steps:
          - title: Compare the symmetries of the terms and the box
            text: |
              Changing $x$ to $-x$ keeps the box but reverses the sign of $x^3\cos(yz)$. Its values cancel in pairs, so it contributes 0.
          - title: Test the other term
            text: |
              The term $y^2z$ is never negative in the box, so nothing cancels. It factors, and its integrals in $x$, $y$ and $z$ are
              $$@{2 * a}, \quad \frac{2(@{b})^3}{3} = @{frac(2 * b^3, 3)}, \quad \frac{@{c}^2}{2} = @{frac(c^2, 2)}$$
          - title: Multiply the three factors
            text: |
              The limits are all constant, so the integrals do not affect one another.
              $$@{2 * a} \times @{frac(2 * b^3, 3)} \times @{frac(c^2, 2)} = @{2 * a * b^3 * c^2 / 3}$$
        takeaway: To cancel a term by symmetry, the region must be symmetric in the same variable in which the term is odd.
      - id: height-through-corner
        title: An integral through a cut-off corner
        skill: 2
        kind: chain
        variants:
          - {p: 2, q: 3, c: 6}
          - {p: 3, q: 4, c: 12}
          - {p: 2, q: 2, c: 6}
        let:
          I: c^4 / (24 * p * q)
        prompt: |
          The solid $E$ is bounded by the three coordinate planes and $@{p}x + @{q}y + z = @{c}$. Find $\iiint_E z\,dV$.
        figures:
          - alt: A slanted triangular face cuts off the corner where the three positive axes meet.
            diagram: |
              height 160
              arrow 0,0 -2.2,-1.4 "x" gray thin
              arrow 0,0 3.4,0 "y" gray thin
              arrow 0,0 0,4.8 "z" gray thin
              polygon -1.4,-0.9 2.2,0 0,4 blue fill
        number:
          answer: I
          slips:
            - value: c^3 / (6 * p * q)
              why: That integrates 1 instead of $z$, which gives the volume.
            - value: 2 * I
              why: That multiplies the volume by half the height, but most of the solid is near the bottom.
        verify: 'near(answer, integrate(f(u) = integrate(g(v) = (c - p*u - q*v)^2/2, 0, (c - p*u)/q), 0, c/p), 1e-5)'
        steps:
          - title: Choose the variable to leave until last
            text: |
              The integrand depends only on $z$. With $z$ outermost, the two inner integrals just give the area of a level slice.
          - title: Find the area of a slice
            text: |
              At height $z$, the slice is the right triangle $@{p}x + @{q}y \le @{c} - z$. Its legs are $(@{c} - z)/@{p}$ and $(@{c} - z)/@{q}$.
              $$A(z) = \frac{(@{c} - z)^2}{@{2 * p * q}}$$
          - title: Weight the slices by their height
            text: |
              They run from $z = 0$ to @{c}. Expanding $z(@{c} - z)^2$ and integrating gives
              $$\left[@{c^2 / 2}z^2 - @{2 * c / 3}z^3 + \frac{z^4}{4}\right]_0^{@{c}} = @{c^4 / 12}$$
              The integral is $@{c^4 / 12}/@{2 * p * q} = @{I}$.
        takeaway: If the integrand has only one variable, put that variable outermost and use the area of a slice.
      - id: middle-limits-in-four-orders
        title: One solid in four orders
        skill: 2
        kind: chain
        variants:
          - {k: 2, c: 6}
          - {k: 3, c: 9}
        prompt: |
          A solid is bounded by the planes $x = 0$, $z = 0$, $y = @{k}x$ and $y + z = @{c}$. Match each order of integration to the limits of its **middle** integral.
        match:
          - left: $dz\,dy\,dx$
            right: $@{k}x \le y \le @{c}$
            why: Seen along $z$, the shadow runs from the wall $y = @{k}x$ to where the roof meets the floor.
          - left: $dx\,dy\,dz$
            right: $0 \le y \le @{c} - z$
            why: Seen along $x$, the shadow is the triangle $y + z \le @{c}$, crossed here at a fixed $z$.
          - left: $dy\,dz\,dx$
            right: $0 \le z \le @{c} - @{k}x$
            why: A column along $y$ exists only where $@{k}x \le @{c} - z$.
          - left: $dx\,dz\,dy$
            right: $0 \le z \le @{c} - y$
            why: Seen along $x$, the shadow is the triangle $y + z \le @{c}$, crossed here at a fixed $y$.
        steps:
          - title: Write the solid as inequalities
            text: |
              The only bounded region has $x \ge 0$ and $z \ge 0$, with $y$ between the two slanted planes.
              $$@{k}x \le y \le @{c} - z$$
          - title: Find the shadows along z and along x
            text: |
              The range of $y$ is widest when the hidden variable is 0. Hiding $z$ leaves $@{k}x \le y \le @{c}$. Hiding $x$ leaves $0 \le y \le @{c} - z$, which can also be read as $0 \le z \le @{c} - y$.
          - title: Find the shadow along y
            text: |
              There is room for $y$ only if its lower limit is below its upper one. So $@{k}x \le @{c} - z$, or $z \le @{c} - @{k}x$. This edge of the shadow comes from the line where the slanted planes meet.
        takeaway: To find a shadow, require the innermost lower limit to stay below the upper one.
      - id: cube-under-plane
        title: The part of a cube under a plane
        skill: 2
        kind: chain
        variants:
          - {a: 3, s: 4}
          - {a: 4, s: 5}
          - {a: 3, s: 5}
        let:
          d: s - a
          V: (s^3 - 3 * d^3) / 6
        prompt: |
          In a cube, each of $x$, $y$ and $z$ runs from 0 to @{a}. What is the volume of the part where $x + y + z \le @{s}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: V}
          wrong:
            - value: s^3 / 6
              why: That is the whole corner under the plane, whose three tips stick out of the cube.
            - value: (s^3 - d^3) / 6
              why: That trims the tip above $z = @{a}$, but leaves the tips beyond $x = @{a}$ and $y = @{a}$.
            - value: a^2 * d
              why: That integrates $@{s} - x - y$ over the whole base, even where it is negative or above the cube.
        verify: 'near(answer, sumOf(f(j) = sumOf(g(m) = max(0, min(a, s - a*(j + m - 1)/60)), 1, 60), 1, 60)*a^2/3600, 1e-3)'
        steps:
          - title: Start with a simpler solid that contains this one
            text: |
              Ignore the cube's far faces. In the first octant under $x + y + z = s$, a level slice is a right triangle with legs $s - z$.
              $$\int_0^s \frac{(s - z)^2}{2}\,dz = \frac{s^3}{6}$$
          - title: Find what sticks out of the cube
            text: |
              With $s = @{s}$, the part with $z > @{a}$ has the same shape, with edges of length @{d}. There are equal tips along $x$ and $y$. They do not overlap, since two coordinates above @{a} would add up to more than @{s}.
          - title: Remove the three tips
            text: |
              The same formula measures each of them.
              $$\frac{@{s}^3}{6} - 3 \cdot \frac{@{d}^3}{6} = @{frac(V)}$$
        takeaway: When limits would split into many cases, integrate over a simpler solid and subtract the excess.
  - id: cylindrical-and-spherical
    title: Cylindrical and Spherical Coordinates
    cards:
      - title: Polar coordinates with a height
        text: |
          **Cylindrical** coordinates keep $z$, and replace $x$ and $y$ by $r$ and $\theta$. Here $r = \sqrt{x^2 + y^2}$ is the distance from the $z$-axis, and
          $$dV = r\,dz\,dr\,d\theta$$
          They suit solids that are round about that axis.

          To integrate $r$ under the dome $z = 1 - r^2$ and above $z = 0$, multiply it by the column's height and by the $r$ in $dV$.
          $$2\pi\int_0^1 r^2(1 - r^2)\,dr = \frac{4\pi}{15}$$
      - title: A distance and two angles
        text: |
          In **spherical** coordinates, $\rho$ is the distance from the origin, and $\phi$ is the angle down from the positive $z$-axis, between 0 and $\pi$. The angle $\theta$ still goes around that axis. So $z = \rho\cos\phi$ and $r = \rho\sin\phi$, and
          $$dV = \rho^2\sin\phi\,d\rho\,d\phi\,d\theta$$
          The inner limits say where a ray from the origin enters and leaves the solid. For $\rho^2$ over the unit ball, the three single integrals are $\tfrac15$, 2 and $2\pi$, which gives $4\pi/5$.
        figures:
          - alt: A segment of length ρ leaves the origin at the angle φ from the z-axis. Its end is a horizontal distance r from that axis.
            diagram: |
              height 140
              arrow 0,0 0,4 "z" gray thin
              line 0,0 4,3 "ρ" orange below-right
              line 0,3 4,3 "r" dashed blue above
              angle 4,3 0,0 0,3 "φ"
              rightangle 0,0 0,3 4,3
              point 4,3
    problems:
      - id: four-spherical-equations
        title: Four surfaces in spherical form
        skill: 4
        variants:
          - {a: 2}
          - {a: 6}
        prompt: |
          Here $\rho$ is the distance from the origin and $\phi$ is the angle from the positive $z$-axis. Match each equation to its surface.
        match:
          - left: $\rho = @{a}\sec\phi$
            right: A plane
            why: It says that $\rho\cos\phi$, which is $z$, equals @{a}.
          - left: $\rho = @{a}\csc\phi$
            right: A cylinder
            why: It says that $\rho\sin\phi$, the distance from the $z$-axis, equals @{a}.
          - left: $\rho = @{a}\cos\phi$
            right: A sphere
            why: Multiplied by $\rho$, it says that $x^2 + y^2 + z^2 = @{a}z$.
          - left: $\tan\phi = @{a}$
            right: A cone
            why: It fixes the angle from the axis and leaves the distance free.
        steps:
          - title: Look for the height and the distance from the axis
            text: |
              Clearing the secant gives $\rho\cos\phi = @{a}$, which is the plane $z = @{a}$. Clearing the cosecant gives $\rho\sin\phi = @{a}$, which is the cylinder $r = @{a}$.
          - title: Multiply by the distance where that helps
            text: |
              From $\rho^2 = @{a}\rho\cos\phi$, completing the square gives a sphere that rests on the origin.
              $$x^2 + y^2 + (z - @{a / 2})^2 = @{a^2 / 4}$$
          - title: Interpret the equation with no distance in it
            text: |
              If $\rho$ and $\theta$ are free, the surface is made of whole rays, all at one angle from the $z$-axis. That is a cone.
        takeaway: A flat top or a cylindrical wall gives a limit for $\rho$ that depends on $\phi$.
      - id: height-through-filled-bowl
        title: An integral through a filled bowl
        skill: 3
        variants:
          - {R: 2, k: 3}
          - {R: 3, k: 2}
          - {R: 2, k: 2}
        let:
          H: k * R^2
        prompt: |
          The solid $E$ lies above $z = @{k}(x^2 + y^2)$ and below $z = @{H}$. What is $\iiint_E z\,dV$?
        figures:
          - alt: A side view shows a parabolic bowl, shaded up to the level z = @{H}.
            plot: |
              x @{-2 * R}..@{2 * R} "x" bare
              y 0..@{1.25 * H} "z" bare
              axes height=130 nogrid
              shade @{H}, @{k}*x^2 on=@{-R}..@{R}
              fn @{k}*x^2 blue
              hline @{H} "z = @{H}"
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: H^2 * R^2 / 3}
          wrong:
            - value: H^2 * R^2 / 6
              why: That runs $z$ from 0 up to the bowl, which is the space underneath it.
            - value: H^2 * R^2 / 2
              why: That runs $z$ from 0 to @{H} everywhere, which fills a whole cylinder.
            - value: 4 * H^2 * R / 5
              why: That leaves the factor $r$ out of the volume element.
        verify: 'near(answer, integrate(f(w) = w*(w/k), 0, k*R^2))'
        steps:
          - title: Describe the solid by columns
            text: |
              In cylindrical coordinates, a column runs from $z = @{k}r^2$ up to @{H}. These meet at $r = @{R}$, the edge of the shadow.
          - title: Integrate up one column
            text: |
              Squaring the lower limit gives a fourth power.
              $$\left[\frac{z^2}{2}\right]_{@{k}r^2}^{@{H}} = \frac{@{H^2} - @{k^2}r^4}{2}$$
          - title: Integrate over the shadow
            text: |
              Multiply by $r$. The angle gives $2\pi$, whose 2 cancels the denominator.
              $$\pi\left[@{H^2 / 2}r^2 - \frac{@{k^2}r^6}{6}\right]_0^{@{R}} = @{pifrac(H^2 * R^2, 3)}$$
        takeaway: Inside a bowl, the bowl's surface is the lower limit of each column.
      - id: cone-with-round-top
        title: A cone with a rounded top
        skill: 4
        kind: chain
        variants:
          - {R: 2}
          - {R: 4}
          - {R: 6}
        prompt: |
          The solid $E$ is inside the sphere $x^2 + y^2 + z^2 = @{R^2}$ and above the cone $z = \sqrt{(x^2 + y^2)/3}$. What is $\iiint_E z\,dV$?
        figures:
          - alt: A side view shows a wide fan with its point at the origin and a circular top.
            plot: |
              x @{-1.25 * R}..@{1.25 * R} "x" bare
              y 0..@{1.25 * R} "z" bare
              axes equal nogrid
              polar @{R} on=0..pi gray dashed
              sector 0,0 @{R} 30..150 blue fill
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 3 * R^4 / 16}
          wrong:
            - value: R^4 / 16
              why: That stops $\phi$ at $\pi/6$, which is the cone's angle above the floor, not its angle from the axis.
            - value: R^3 / 3
              why: That leaves out the integrand $z$, and so gives the volume.
            - value: R^4 / 4
              why: That replaces $z$ by $\rho$, without the factor $\cos\phi$.
        verify: 'near(answer, integrate(f(w) = w*3*w^2, 0, R/2) + integrate(g(w) = w*(R^2 - w^2), R/2, R))'
        steps:
          - title: Find the angle of the cone
            text: |
              On the cone $z = r/\sqrt{3}$, so the angle from the $z$-axis has $\tan\phi = r/z = \sqrt{3}$. The solid is $\rho \le @{R}$ with $0 \le \phi \le \pi/3$.
          - title: Convert the integrand and the volume element
            text: |
              Multiply $z = \rho\cos\phi$ by $\rho^2\sin\phi$.
              $$z\,dV = \rho^3\sin\phi\cos\phi\,d\rho\,d\phi\,d\theta$$
          - title: Integrate the three factors
            text: |
              All limits are constant. The antiderivative $\tfrac12\sin^2\phi$ rises from 0 to $\tfrac38$.
              $$\frac{@{R}^4}{4} \cdot \frac38 \cdot 2\pi = @{pifrac(3 * R^4, 16)}$$
        takeaway: The spherical angle of a cone is measured from the axis, so its tangent is $r/z$.
      - id: convert-from-rectangular
        title: An integral with roots in its limits
        skill: 3
        kind: chain
        variants:
          - {a: 2}
          - {a: 3}
          - {a: 5}
        prompt: |
          Write $r = \sqrt{x^2 + y^2}$. What is the value of this integral?
          $$\int_{-@{a}}^{@{a}}\int_0^{\sqrt{@{a^2} - x^2}}\int_r^{@{a}} r^2\,dz\,dy\,dx$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: a^5 / 20}
          wrong:
            - value: a^5 / 10
              why: That sweeps a full turn, but $y$ starts at 0, so the shadow is only half a disk.
            - value: a^4 / 12
              why: That replaces $dy\,dx$ by $dr\,d\theta$, without the extra factor $r$.
            - value: a^5 / 5
              why: That gives each column the height $r$, which is the space under the cone.
        verify: 'near(answer*pi, integrate(f(w) = integrate(g(s) = s^2*pi*s, 0, w), 0, a), 1e-5)'
        steps:
          - title: Read the solid from the limits
            text: |
              The outer two integrals cover the upper half of a disk of radius @{a}, so $0 \le \theta \le \pi$. Each column runs from the cone $z = r$ up to the plane $z = @{a}$.
          - title: Rewrite it in cylindrical coordinates
            text: |
              The area element raises the power of $r$ to 3, and the integral in $z$ gives the column's height.
              $$\int_0^{\pi}\int_0^{@{a}} r^3(@{a} - r)\,dr\,d\theta$$
          - title: Finish the two remaining integrals
            text: |
              The antiderivative is $@{a}r^4/4 - r^5/5$, and the half turn gives $\pi$.
              $$\pi\left(\frac{@{a^5}}{4} - \frac{@{a^5}}{5}\right) = @{pifrac(a^5, 20)}$$
        takeaway: To change coordinates, recover the solid from the old limits and describe it afresh.
      - id: reciprocal-distance-in-cap
        title: An integral through the cap of a ball
        skill: 4
        kind: chain
        variants:
          - {R: 5, h: 3}
          - {R: 5, h: 2}
          - {R: 10, h: 6}
        prompt: |
          The cap $E$ is the part of the ball $x^2 + y^2 + z^2 \le @{R^2}$ with $z \ge @{h}$. Evaluate
          $$\iiint_E \frac{dV}{\sqrt{x^2 + y^2 + z^2}}$$
        figures:
          - alt: A side view shows the top half of a circle of radius @{R}. The part above the level z = @{h} is shaded.
            plot: |
              x @{-1.25 * R}..@{1.25 * R} "x" bare
              y 0..@{1.25 * R} "z" bare
              axes equal nogrid
              shade sqrt(@{R^2} - x^2), @{h} on=-sqrt(@{R^2 - h^2})..sqrt(@{R^2 - h^2}) blue
              polar @{R} on=0..pi blue
              hline @{h}
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: (R - h)^2}
          wrong:
            - value: R * (R - h)
              why: That starts each ray at the origin, which adds the cone below the cap.
            - value: (R^2 - h^2) * (R - h) / R
              why: That starts each ray at $\rho = @{h}$, which is a sphere and not the flat base.
            - value: (R - h)^2 * (2 * R + h) / 3
              why: That integrates $\rho^2$ without dividing by $\rho$, which gives the cap's volume.
        verify: 'near(answer, integrate(f(w) = integrate(g(s) = 2*s/hypot(s, w), 0, sqrt(R^2 - w^2)), h, R), 1e-5)'
        steps:
          - title: Find where a ray from the origin enters and leaves
            text: |
              The integrand is $1/\rho$, so use spherical coordinates. A ray enters at the plane $\rho\cos\phi = @{h}$ and leaves at the sphere.
              $$@{h}\sec\phi \le \rho \le @{R}$$
              These limits meet at the rim, where $\cos\phi = @{h / R}$.
          - title: Integrate along the ray
            text: |
              With the volume element, the integrand is $\rho\sin\phi$. It integrates to
              $$\tfrac12(@{R^2} - @{h^2}\sec^2\phi)\sin\phi$$
          - title: Substitute for the cosine
            text: |
              Let $u = \cos\phi$, and include $2\pi$ for the turn around the axis.
              $$\pi\int_{@{h / R}}^{1} \left(@{R^2} - \frac{@{h^2}}{u^2}\right)du$$
          - title: Evaluate at the axis and the rim
            text: |
              The antiderivative is $@{R^2}u + @{h^2}/u$.
              $$\pi(@{R^2 + h^2} - @{2 * R * h}) = @{(R - h)^2}\pi$$
        takeaway: If a solid does not reach the origin, the lower limit for $\rho$ is the surface that a ray meets first.
  - id: changing-variables
    title: Jacobians and New Variables
    cards:
      - title: The Jacobian scales area
        text: |
          If $x$ and $y$ depend on $u$ and $v$, a tiny $uv$-rectangle becomes nearly a parallelogram. Its area is multiplied by the size of the **Jacobian**, a determinant of partial derivatives.
          $$J = x_u y_v - x_v y_u$$
          So $dA = |J|\,du\,dv$. For $x = 3u + v$ and $y = u + 2v$, we get $J = 6 - 1 = 5$, and the unit square becomes this parallelogram of area 5. In space, a $3 \times 3$ determinant scales volume in the same way.
        figures:
          - alt: A parallelogram has the corners (0, 0), (3, 1), (4, 3) and (1, 2).
            plot: |
              x 0..7 "x" step=1
              y 0..3.5 "y" step=1
              axes equal
              polygon 0,0 3,1 4,3 1,2 "area 5" blue fill
      - title: Let the boundaries choose the variables
        text: |
          Pick $u$ and $v$ so that the boundaries become constants, with each point covered once. Then convert the limits, the integrand and $dA$.

          If you have $u$ and $v$ in terms of $x$ and $y$, the determinant $u_x v_y - u_y v_x$ is the **reciprocal** of $J$. For the region $0 \le x + y \le 4$, $0 \le y - x \le 3$, take $u = x + y$ and $v = y - x$. That determinant is 2, so $dA = \tfrac12\,du\,dv$, and the area is $\tfrac12(4)(3) = 6$.
    problems:
      - id: image-of-tiny-square
        title: The image of a tiny square
        skill: 5
        variants:
          - {a: 2, b: 1, k: 3}
          - {a: 3, b: 2, k: 2}
          - {a: 3, b: 1, k: 2}
        let:
          J: 4 * k * a * b^2 - a^2
        prompt: |
          The map $x = u^2v$, $y = u + @{k}v^2$ acts on a square at $(u, v) = (@{a}, @{b})$. As the square shrinks to that point, what does the ratio of its image's area to its own area approach?
        number:
          answer: J
          slips:
            - value: J + 2 * a^2
              why: That adds the two products. A determinant subtracts them.
            - value: J + a^2
              why: That multiplies only $x_u$ and $y_v$, as if the image were an upright rectangle.
        verify: 'P(u, v) = [u^2*v, u + k*v^2, 0]; h = 1e-5; near(answer, norm(cross(P(a + h, b + h) - P(a, b), P(a, b + h) - P(a + h, b)))/(2*h^2), 1e-3)'
        steps:
          - title: Find how each side of the square is stretched
            text: |
              A step in $u$ moves the image along $\langle x_u, y_u \rangle = \langle 2uv, 1 \rangle$. A step in $v$ moves it along $\langle x_v, y_v \rangle = \langle u^2, @{2 * k}v \rangle$.
          - title: Evaluate the two vectors at the point
            text: |
              Per unit of the square's side, the image is a parallelogram with the edges $@{vec([2 * a * b, 1])}$ and $@{vec([a^2, 2 * k * b])}$.
          - title: Find the area that they span
            text: |
              It is the size of their determinant, the Jacobian.
              $$J = @{2 * a * b} \times @{2 * k * b} - @{a^2} \times 1 = @{J}$$
        takeaway: The size of the Jacobian at a point is the factor by which tiny areas there are magnified.
      - id: area-element-for-hyperbolas
        title: An area element from a product and a quotient
        skill: 5
        kind: chain
        variants:
          - {m: 2}
          - {m: 3}
          - {m: 4}
        prompt: |
          In the first quadrant, let $u = xy$ and $v = y/x^@{m}$. If $dx\,dy = g\,du\,dv$ in a double integral, what is $g$?
        choice:
          right: {value: '"1/((m + 1)*x)"', text: '$\dfrac{1}{@{m + 1}v}$'}
          wrong:
            - value: '"(m + 1)*x"'
              text: $@{m + 1}v$
              why: That factor converts $xy$-areas into $uv$-areas. The integral needs its reciprocal.
            - value: '"1/((m - 1)*x)"'
              text: $\dfrac{1}{@{coef(m - 1, "v")}}$
              why: That loses the minus sign in $v_x$, so that the two products partly cancel.
            - value: '"1/(m*x)"'
              text: $\dfrac{1}{@{m}v}$
              why: That keeps the product $u_y v_x$ but leaves out $u_x v_y$.
        verify: 'X(u, v) = (u/v)^(1/(m + 1)); Y(u, v) = u/X(u, v); near(at(answer, 3), slope(f(t) = X(t, 3), 2)*slope(g(t) = Y(2, t), 3) - slope(p(t) = X(2, t), 3)*slope(q(t) = Y(t, 3), 2), 1e-4)'
        steps:
          - title: Differentiate in the direction that is given
            text: |
              Solving for $x$ and $y$ would bring in fractional powers, so keep $u$ and $v$ as they are.
              $$\begin{aligned} u_x &= y, & u_y &= x \\ v_x &= -\frac{@{m}y}{x^@{m + 1}}, & v_y &= \frac{1}{x^@{m}} \end{aligned}$$
          - title: Form the determinant
            text: |
              In $u_x v_y - u_y v_x$, subtracting a negative product adds it.
              $$\frac{y}{x^@{m}} + \frac{@{m}y}{x^@{m}} = @{m + 1}v$$
          - title: Turn the scale factor around
            text: |
              We have found that $du\,dv = @{m + 1}v\,dx\,dy$, and $v$ is positive. So
              $$dx\,dy = \frac{du\,dv}{@{m + 1}v}$$
        takeaway: The Jacobians of a map and its inverse are reciprocals, so work out whichever is easier.
      - id: height-over-parallelogram
        title: An integral over a parallelogram
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 6}
          - {a: 6, b: 3}
          - {a: 9, b: 6}
        let:
          K: a^2 * b + a * b^2 / 2
        prompt: |
          A parallelogram $P$ is bounded by $y = -x$, $y = @{a} - x$, $y = 2x$ and $y = 2x + @{b}$. Find $\iint_P y\,dA$.
        figures:
          - alt: A shaded parallelogram stands on one corner at the origin, with sides of slope 2 and −1.
            plot: |
              x @{-a - 2}..@{a + 2} "x" bare
              y 0..@{(2 * a + b) / 3 + 1} "y" bare
              axes equal nogrid
              polygon 0,0 @{a / 3},@{2 * a / 3} @{(a - b) / 3},@{(2 * a + b) / 3} @{-b / 3},@{b / 3} blue fill
        number:
          answer: K / 9
          slips:
            - value: K / 3
              why: That replaces $dA$ by $du\,dv$, with no Jacobian.
            - value: K
              why: That multiplies by the determinant 3, where its reciprocal is needed.
        verify: 'near(answer, abs(det([[a/3, 2*a/3], [-b/3, b/3]]))*mean([0, 2*a/3, (2*a + b)/3, b/3]))'
        steps:
          - title: Choose variables that are constant on the sides
            text: |
              With $u = x + y$ and $v = y - 2x$, the region becomes the rectangle $0 \le u \le @{a}$, $0 \le v \le @{b}$.
          - title: Convert the integrand and the area element
            text: |
              Solving for the old variables gives
              $$x = \frac{u - v}{3}, \quad y = \frac{2u + v}{3}$$
              So $J = \tfrac19 + \tfrac29 = \tfrac13$, and $y\,dA = \tfrac19(2u + v)\,du\,dv$.
          - title: Integrate over the rectangle
            text: |
              The term $2u$ gives $@{a}^2 \times @{b}$, and the term $v$ gives $@{a} \times @{b}^2/2$.
              $$\frac{@{a^2 * b} + @{a * b^2 / 2}}{9} = @{K / 9}$$
        takeaway: Two pairs of parallel boundaries hand you the two new variables.
      - id: square-through-ellipsoid
        title: An integral through an ellipsoid
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 3, c: 2}
          - {a: 2, b: 5, c: 3}
          - {a: 3, b: 2, c: 5}
        prompt: |
          What is $\iiint_E z^2\,dV$, where $E$ is this solid ellipsoid?
          $$\frac{x^2}{@{a^2}} + \frac{y^2}{@{b^2}} + \frac{z^2}{@{c^2}} \le 1$$
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 4 * a * b * c^3 / 15}
          wrong:
            - value: 4 * c^2 / 15
              why: That shrinks the solid to a unit ball without the Jacobian @{a * b * c}.
            - value: 4 * a * b * c / 15
              why: That rescales the volume but not the integrand, which gains the factor @{c^2}.
            - value: 4 * a * b * c^3 / 5
              why: That replaces the squared height by $\rho^2$, without the factor $\cos^2\phi$.
        verify: 'near(answer, integrate(f(w) = w^2*a*b*(1 - w^2/c^2), -c, c))'
        steps:
          - title: Rescale the solid into a ball
            text: |
              Put $x = @{a}u$, $y = @{b}v$ and $z = @{c}w$, so that $u^2 + v^2 + w^2 \le 1$. The Jacobian is the product of the stretches, @{a * b * c}. With $z^2 = @{c^2}w^2$, the integral is
              $$@{a * b * c^3}\iiint w^2\,du\,dv\,dw$$
          - title: Integrate over the unit ball
            text: |
              In spherical coordinates, the integrand becomes $\rho^4\cos^2\phi\sin\phi$. The factor in $\phi$ has the antiderivative $-\tfrac13\cos^3\phi$.
              $$\frac15 \cdot \frac23 \cdot 2\pi = \frac{4\pi}{15}$$
          - title: Restore the scale
            text: |
              The constant holds both the Jacobian and the stretch of the integrand.
              $$@{a * b * c^3} \cdot \frac{4\pi}{15} = @{pifrac(4 * a * b * c^3, 15)}$$
        takeaway: An ellipsoid is a stretched ball, and the stretch changes both the volume element and the integrand.
      - id: exponential-of-a-share
        title: An exponent that is a quotient
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 2, b: 4}
          - {a: 3, b: 7}
        let:
          A: (b^2 - a^2) / 2
        prompt: |
          Let $T$ be the part of the first quadrant with $@{a} \le x + y \le @{b}$. Evaluate
          $$\iint_T e^{y/(x + y)}\,dA$$
        figures:
          - alt: A shaded band crosses the first quadrant, meeting each axis between @{a} and @{b}.
            plot: |
              x 0..@{2.5 * b} "x" ticks=@{a},@{b}
              y 0..@{1.25 * b} "y" ticks=@{a},@{b}
              axes equal nogrid
              polygon @{a},0 @{b},0 0,@{b} 0,@{a} blue fill
        number:
          answer: A * (e - 1)
          decimals: 2
          slips:
            - value: (b - a) * (e - 1)
              why: That leaves out the Jacobian, which accounts for the band's outer strips being longer.
            - value: A * sqrt(e)
              why: That uses the average exponent $\tfrac12$ everywhere. An exponential bends upward, so its true average is larger.
        verify: 'near(answer, integrate(f(t) = exp(sin(t)/(cos(t) + sin(t)))*(b^2 - a^2)/(2*(cos(t) + sin(t))^2), 0, pi/2))'
        steps:
          - title: Take one variable from the region and one from the integrand
            text: |
              Let $u = x + y$, which runs from @{a} to @{b}. Let $v = y/(x + y)$, which runs from 0 on the $x$-axis to 1 on the $y$-axis. The region is now a rectangle.
          - title: Invert the map and find its Jacobian
            text: |
              We have $y = uv$ and $x = u(1 - v)$.
              $$J = (1 - v)u - (-u)v = u$$
          - title: Integrate the separated factors
            text: |
              The integrand is $ue^v$, with constant limits.
              $$\frac{@{b}^2 - @{a}^2}{2}\,(e - 1) \approx @{fix(A * (e - 1), 2)}$$
        takeaway: A Jacobian need not be constant, and when it varies it must stay inside the integral.
