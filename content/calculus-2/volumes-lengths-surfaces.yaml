skills:
  - Find a volume by integrating the area of a cross section
  - Find a volume of revolution with disks or washers
  - Find a volume of revolution with cylindrical shells
  - Set up a volume about an axis other than a coordinate axis
  - Find the length of a graph
  - Find the area of a surface of revolution
lessons:
  - id: slicing
    title: Volumes by Slicing
    cards:
      - title: A solid is a stack of slices
        text: |
          A thin slice with face area $A(x)$ and thickness $dx$ has volume $A(x)\,dx$. An integral adds the slices.
          $$V = \int_a^b A(x)\,dx$$
          The work lies in finding $A(x)$, often from similar triangles or a curve's equation.

          A pyramid is 6 units tall, with a square base of side 3. At a distance $x$ below its tip, the slice is a square of side $x/2$, so
          $$V = \int_0^6 \frac{x^2}{4}\,dx = 18$$
      - title: Revolving makes disks and washers
        text: |
          A strip **perpendicular** to the axis of revolution sweeps out a washer. Its outer radius $R$ reaches the strip's far end, and its inner radius $r$ reaches the near end. If the strip touches the axis, $r = 0$ and the washer is a disk.
          $$V = \pi\int_a^b (R^2 - r^2)\,dx$$
          Revolving the shaded region about the $x$-axis gives $R = \sqrt{x}$ and $r = 1$.
          $$V = \pi\int_1^4 (x - 1)\,dx = \frac{9\pi}{2}$$
        figures:
          - alt: The region between y = √x and y = 1 is shaded from x = 1 to 4. An arrow R runs from the x-axis to the curve, and an arrow r to the line.
            plot: |
              x 0..4.5 "x" step=1
              y 0..2.4 "y" step=1
              axes height=130 nogrid
              shade sqrt(x), 1 on=1..4
              fn sqrt(x) blue
              line 1,1 4,1 blue
              arrow 3.3,0 3.3,sqrt(3.3) "R" orange mid right
              arrow 2.2,0 2.2,1 "r" green mid left
    problems:
      - id: horn-of-disks
        title: A horn-shaped solid
        skill: 2
        variants:
          - {k: 4, b: 2}
          - {k: 6, b: 3}
          - {k: 2, b: 4}
        let:
          K: k^2 - k^2 / b
        prompt: |
          The region between $y = @{k}/x$ and the $x$-axis, for $1 \le x \le @{b}$, is revolved about the $x$-axis. Find the volume of the solid.
        number:
          answer: pi * K
          decimals: 2
          slips:
            - value: pi * k * log(b)
              why: That integrates the radius without squaring it. A disk's area is $\pi R^2$.
            - value: K
              why: That leaves out the factor $\pi$, as if the slices were squares.
        verify: 'near(answer, pi*(k/b)^2*(b - 1) + integrate(s(u) = 2*pi*u*(k/u - 1), k/b, k))'
        steps:
          - title: Describe a slice perpendicular to the axis
            text: |
              The region touches the axis, so each slice is a solid disk whose radius is the height of the curve.
              $$A(x) = \pi\left(\frac{@{k}}{x}\right)^2 = \frac{@{k^2}\pi}{x^2}$$
          - title: Add the disks
            text: |
              An antiderivative of $x^{-2}$ is $-1/x$.
              $$V = @{k^2}\pi\left[-\frac{1}{x}\right]_1^{@{b}}$$
          - title: Evaluate at both ends
            text: |
              Subtracting the value $-1$ at the lower limit adds 1.
              $$@{k^2}\pi\left(1 - \frac{1}{@{b}}\right) = @{K}\pi \approx @{fix(pi * K, 2)}$$
        takeaway: Square the radius before integrating, because it is areas that stack up into a volume.
      - id: line-and-parabola-washers
        title: Revolving the region between two graphs
        skill: 2
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          The region enclosed by $y = @{k}x$ and $y = x^2$ is revolved about the $x$-axis. What is the volume of the solid?
        figures:
          - alt: A line and a parabola meet at the origin and again in the first quadrant. The region below the line and above the parabola is shaded.
            plot: |
              x 0..@{1.25 * k} "x" bare
              y 0..@{1.25 * k^2} "y" bare
              axes height=140 nogrid
              shade @{k}*x, x^2 on=0..@{k}
              fn @{k}*x "y = @{k}x" at=@{0.5 * k} above-left
              fn x^2 "y = x^2" at=@{0.75 * k} below-right
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 2 * k^5 / 15}
          wrong:
            - value: k^5 / 30
              why: That squares the gap $R - r$. A washer is one disk minus another, so its area is $\pi(R^2 - r^2)$.
            - value: k^5 / 3
              why: That is the whole cone swept out under the line. The part under the parabola must be removed.
            - value: k^3 / 6
              why: That subtracts the radii without squaring them, which gives $\pi$ times the region's area.
        verify: 'near(answer*pi, integrate(s(u) = 2*pi*u*(sqrt(u) - u/k), 0, k^2), 1e-5)'
        steps:
          - title: Find where the region starts and ends
            text: |
              The graphs meet where $x^2 = @{k}x$, at $x = 0$ and $x = @{k}$. Between these, the line is farther from the axis.
          - title: Write the area of a washer
            text: |
              The outer radius is $@{k}x$ and the inner one is $x^2$. Each is squared separately.
              $$A(x) = \pi(@{k^2}x^2 - x^4)$$
          - title: Integrate across the region
            text: |
              Both terms vanish at 0, so only the upper limit contributes.
              $$\begin{aligned} V &= \pi\left[\frac{@{k^2}x^3}{3} - \frac{x^5}{5}\right]_0^{@{k}} \\ &= \pi\left(\frac{@{k^5}}{3} - \frac{@{k^5}}{5}\right) \\ &= @{pifrac(2 * k^5, 15)} \end{aligned}$$
        takeaway: A washer needs the difference of the squared radii, never the square of their difference.
      - id: triangles-on-a-disk
        title: Triangular slices on a round base
        skill: 1
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 6}
        prompt: |
          The base of a solid is the disk $x^2 + y^2 \le @{r^2}$. Each cross section perpendicular to the $x$-axis is an equilateral triangle with one side in the base. What is the volume?
        figures:
          - alt: Seen from above, the base is a disk centered at the origin. A vertical chord across it is one side of a triangular slice.
            plot: |
              x @{-2 * r}..@{2 * r} "x" bare
              y @{-1.25 * r}..@{1.25 * r} "y" bare
              axes equal nogrid
              polar @{r} fill
              line @{r}*0.6,-@{r}*0.8 @{r}*0.6,@{r}*0.8 orange thick
              text @{r}*0.4,@{r}*0.3 "s"
        choice:
          show: '$@{surd(3, it)}$'
          right: {value: 4 * r^3 / 3}
          wrong:
            - value: r^3 / 3
              why: That takes the side to be $y$. The chord runs from $-y$ to $y$, so it is twice as long.
            - value: 2 * r^3 / 3
              why: That integrates only from 0 to @{r}, which covers half of the base.
            - value: 8 * r^3 / 3
              why: That uses base times height for each triangle, without halving.
        verify: 'A(t) = det([[2*r*sin(t), 0], [2*r*sin(t)*cos(pi/3), 2*r*sin(t)*sin(pi/3)]])/2; near(answer*sqrt(3), integrate(f(t) = A(t)*r*sin(t), 0, pi), 1e-5)'
        steps:
          - title: Measure one side of a slice
            text: |
              The side is the full chord, from the lower half of the circle to the upper half.
              $$s = 2\sqrt{@{r^2} - x^2}$$
          - title: Turn the side into an area
            text: |
              An equilateral triangle has height $s\sqrt{3}/2$, so its area is half of $s$ times that.
              $$A = \frac{\sqrt{3}}{4}s^2 = \sqrt{3}\,(@{r^2} - x^2)$$
          - title: Integrate over the whole base
            text: |
              The slices run from $-@{r}$ to @{r}. By symmetry, we can double the right half.
              $$\begin{aligned} V &= 2\sqrt{3}\left[@{r^2}x - \frac{x^3}{3}\right]_0^{@{r}} \\ &= @{surd(3, 4 * r^3 / 3)} \end{aligned}$$
        takeaway: The base gives a length, and the shape of the slice turns that length into an area.
      - id: water-in-a-bowl
        title: Water in a round bowl
        skill: 2
        kind: chain
        variants:
          - {R: 10, h: 3}
          - {R: 15, h: 6}
          - {R: 12, h: 9}
        let:
          K: R * h^2 - h^3 / 3
        prompt: |
          The inside of a bowl is a hemisphere of radius @{R} cm. The water in it is @{h} cm deep at the center. Find the volume of the water.
        figures:
          - alt: A side view shows a semicircular bowl of radius @{R} cm, with water shaded to a depth of @{h} cm.
            plot: |
              x @{-1.25 * R}..@{1.75 * R} hidden
              y -1..@{1.25 * R} hidden
              axes equal nogrid
              shade @{h}, @{R} - sqrt(@{R^2} - x^2) on=-sqrt(@{2 * R * h - h^2})..sqrt(@{2 * R * h - h^2})
              param @{R}*cos(t), @{R} + @{R}*sin(t) on=pi..2*pi white
              line 0,@{R} @{R},@{R} dashed gray
              text @{R / 2},@{1.125 * R} "@{R} cm"
              point 0,@{R}
              dim @{R},0 @{R},@{h} "@{h} cm" right
        number:
          answer: pi * K
          decimals: 0
          unit: cm³
          slips:
            - value: 2 * pi * R^2 * h / 3
              why: That takes the fraction $@{h}/@{R}$ of a full bowl. The lower layers are narrower, so they hold less than their share.
            - value: pi * (R^2 * h - h^3 / 3)
              why: That measures @{h} cm from the sphere's center, which gives the wide layer at the top of the bowl.
        verify: 'near(answer, integrate(s(u) = 2*pi*u*(h - R + sqrt(R^2 - u^2)), 0, sqrt(2*R*h - h^2)), 1e-5)'
        steps:
          - title: Give the bowl's outline an equation
            text: |
              Put the origin at the lowest point, so that the water fills $0 \le y \le @{h}$. The circle's center is then $(0, @{R})$.
              $$x^2 + (y - @{R})^2 = @{R^2}$$
          - title: Find the area of a layer of water
            text: |
              A horizontal layer is a disk of radius $x$. Expanding the equation cancels the @{R^2} and gives $x^2$ directly.
              $$A(y) = \pi(@{2 * R}y - y^2)$$
          - title: Add the layers up to the surface
            text: |
              The upper limit is the depth, not the radius.
              $$\begin{aligned} V &= \pi\left[@{R}y^2 - \frac{y^3}{3}\right]_0^{@{h}} \\ &= @{K}\pi \approx @{fix(pi * K, 0)}\ \text{cm}^3 \end{aligned}$$
        takeaway: Any origin will do, as long as the curve's equation and the limits both use it.
      - id: wedge-from-cylinder
        title: A wedge cut from a cylinder
        skill: 1
        kind: chain
        variants:
          - {r: 3, h: 4}
          - {r: 6, h: 5}
          - {r: 5, h: 6}
        prompt: |
          A wedge is cut from an upright cylinder of radius @{r} cm by a slanted plane through a diameter of its base. The wedge stands on half of the base, and its highest point is @{h} cm up the wall. Find its volume.
        figures:
          - alt: A wedge stands on a half disk of radius @{r} cm. Its flat top slopes up from the diameter to a height of @{h} cm at the middle of the curved wall.
            plot: |
              x -2..6.5 hidden
              y -1.4..3.2 hidden
              axes equal nogrid
              param 4*sin(t) - 1.2*cos(t), cos(t) on=0..1.862 gray dashed
              param 4*sin(t) - 1.2*cos(t), cos(t) on=1.862..pi blue
              param 4*sin(t) - 1.2*cos(t), cos(t) + 2.6*sin(t) on=0..pi blue fill
              line -1.2,1 1.2,-1 blue
              line 4.176,-0.287 4.176,2.203 blue thin
              line 0,0 4,0 4,2.6 orange
              text 2.7,-0.35 "@{r} cm"
              text 4.9,1.3 "@{h} cm"
        number:
          answer: 2 * r^2 * h / 3
          unit: cm³
          slips:
            - value: 4 * r^2 * h / 3
              why: That omits the $\tfrac12$ from the area of each triangular slice.
            - value: r^2 * h / 3
              why: That runs from the center to just one end of the diameter, which is half of the wedge.
        verify: 'near(answer, integrate(A(u) = 2*sqrt(r^2 - u^2)*h*u/r, 0, r), 1e-4)'
        steps:
          - title: Choose a direction that gives simple slices
            text: |
              Let the diameter lie on the $x$-axis, centered at 0. A cut perpendicular to it shows a right triangle, whose base reaches out to the wall at
              $$y = \sqrt{@{r^2} - x^2}$$
          - title: Use the slope of the cut for the height
            text: |
              All these triangles are similar to the middle one, which has base @{r} and height @{h}. So a base $y$ goes with a height of $@{frac(h, r)}y$.
              $$A = \frac12 \cdot @{frac(h, r)}y^2 = @{frac(h, 2 * r)}(@{r^2} - x^2)$$
          - title: Integrate along the diameter
            text: |
              From $-@{r}$ to @{r}, the antiderivative $@{r^2}x - x^3/3$ changes by $@{frac(4 * r^3, 3)}$.
              $$V = @{frac(h, 2 * r)} \cdot @{frac(4 * r^3, 3)} = @{2 * r^2 * h / 3}\ \text{cm}^3$$
        takeaway: You may slice a solid in any direction, so pick one in which all the slices have the same simple shape.
  - id: shells-and-shifted-axes
    title: Shells and Shifted Axes
    cards:
      - title: A parallel strip sweeps out a shell
        text: |
          A strip **parallel** to the axis sweeps out a thin cylindrical shell. Unrolled, it is a sheet as long as its circumference, so with radius $r$ and height $h$,
          $$V = \int_a^b 2\pi r h\,dx$$
          Revolve the region under $y = 1/x$ for $1 \le x \le 3$ about the $y$-axis. Then $r = x$ and $h = 1/x$, so $V = \int_1^3 2\pi\,dx = 4\pi$. About a horizontal axis, shells come from horizontal strips and use $dy$.
        figures:
          - alt: A vertical strip of height h stands in the region under y = 1/x. An arrow r runs to it from the y-axis.
            plot: |
              x 0..3.5 "x" step=1
              y 0..1.3 "y" bare
              axes height=120 nogrid
              shade 1/x on=1..3
              fn 1/x on=0.8..3.5 blue
              line 1.6,0 1.6,0.625 orange thick
              text 1.75,0.28 "h"
              arrow 0,0.3 1.6,0.3 "r" green mid above
      - title: A radius is a distance from the axis
        text: |
          Moving the axis changes the **radii**. The limits and the strip's length still come from the region alone. Write each radius as the larger coordinate minus the smaller.

          Take a vertical strip at position $x$, running from $y = 0$ up to $y = f(x)$, with $1 \le x \le 3$.

          - About $x = 8$, it makes a shell of radius $8 - x$.
          - About $x = -1$, it makes a shell of radius $x + 1$.
          - About $y = -4$, it makes a washer with radii $f(x) + 4$ and 4.
    problems:
      - id: cubic-arch-shells
        title: An arch around the vertical axis
        skill: 3
        variants:
          - {b: 2}
          - {b: 3}
          - {b: 5}
        prompt: |
          The region enclosed by $y = @{b}x^2 - x^3$ and the $x$-axis is revolved about the $y$-axis. What is the volume of the solid?
        figures:
          - alt: A lopsided arch rises from the origin and returns to the positive x-axis. The region under it is shaded.
            plot: |
              x 0..@{1.25 * b} "x" bare
              y 0..@{ceil(b^3 / 6)} "y" bare
              axes height=120 nogrid
              fn @{b}*x^2 - x^3 on=0..@{b} fill
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: b^5 / 10}
          wrong:
            - value: b^5 / 20
              why: That uses $\pi x$ for the distance around a shell. A circumference is $2\pi x$.
            - value: b^4 / 6
              why: That leaves out the radius $x$, so it is just $2\pi$ times the area.
            - value: b^7 / 105
              why: That integrates $\pi y^2$, which revolves the region about the $x$-axis.
        verify: 'near(answer*pi, integrate(w(t) = pi*t^2*(3*t^2 - 2*b*t), 0, b))'
        steps:
          - title: Choose between washers and shells
            text: |
              Washers would need the cubic solved for $x$. Vertical strips avoid that, and they are parallel to the axis, so they make shells. Since $y = x^2(@{b} - x)$, they run from $x = 0$ to $x = @{b}$.
          - title: Write the volume of one shell
            text: |
              Its radius is $x$ and its height is that of the curve.
              $$dV = 2\pi x(@{b}x^2 - x^3)\,dx$$
          - title: Multiply out and integrate
            text: |
              The radius raises each power by one before we integrate.
              $$\begin{aligned} V &= 2\pi\left[\frac{@{b}x^4}{4} - \frac{x^5}{5}\right]_0^{@{b}} \\ &= 2\pi \cdot \frac{@{b^5}}{20} = @{pifrac(b^5, 10)} \end{aligned}$$
        takeaway: Use shells when washers would force you to solve for the other variable.
      - id: one-strip-four-axes
        title: One region and four axes
        skill: 4
        variants:
          - {c: 3}
          - {c: 5}
        prompt: |
          The region between $y = x^2$ and the $x$-axis, for $0 \le x \le 2$, is revolved about a line. The volume is $\int_0^2 g(x)\,dx$. Match each line to $g(x)$.
        match:
          - left: $x = 0$
            right: $2\pi x^3$
            why: The shell has radius $x$ and height $x^2$.
          - left: $x = @{c}$
            right: $2\pi(@{c}x^2 - x^3)$
            why: This axis is right of the strip, so the radius is $@{c} - x$.
          - left: $x = -@{c}$
            right: $2\pi(@{c}x^2 + x^3)$
            why: This axis is left of the strip, so the radius is $x + @{c}$.
          - left: $y = -@{c}$
            right: $\pi(@{2 * c}x^2 + x^4)$
            why: The strip is perpendicular to this axis, and makes a washer with radii $x^2 + @{c}$ and @{c}.
        steps:
          - title: See what a vertical strip sweeps out
            text: |
              An integral in $x$ uses vertical strips, here of height $x^2$. They make shells about the three vertical lines, and washers about the horizontal one.
          - title: Measure the radius of each shell
            text: |
              The strip is $x$ from the line $x = 0$, it is $@{c} - x$ from $x = @{c}$, and it is $x + @{c}$ from $x = -@{c}$. Multiply each radius by $2\pi x^2$.
          - title: Measure both radii of the washer
            text: |
              From $y = -@{c}$, the strip's top is $x^2 + @{c}$ away and its foot is @{c} away.
              $$(x^2 + @{c})^2 - @{c}^2 = x^4 + @{2 * c}x^2$$
        takeaway: The same strip makes a shell about a parallel axis and a washer about a perpendicular one.
      - id: sideways-region-high-axis
        title: A sideways region below its axis
        skill: 4
        kind: chain
        variants:
          - {b: 2, c: 3}
          - {b: 3, c: 5}
          - {b: 4, c: 7}
        prompt: |
          Let $g(y) = @{b}y - y^2$. The region enclosed by $x = g(y)$ and the $y$-axis is revolved about the line $y = @{c}$. Which integral gives the volume?
        figures:
          - alt: A sideways parabola bulges right from the y-axis between y = 0 and y = @{b}. The dashed line y = @{c} lies above it.
            plot: |
              x 0..@{b^2 / 2} "x" bare
              y 0..@{c + 1} "y" step=1
              axes height=150 nogrid
              param @{b}*t - t^2, t on=0..@{b} fill
              hline @{c} "y = @{c}"
        choice:
          right: {value: '"2*(c - x)*(b*x - x^2)"', text: '$2\pi\int_0^{@{b}} (@{c} - y)\,g(y)\,dy$'}
          wrong:
            - value: '"2*x*(b*x - x^2)"'
              text: $2\pi\int_0^{@{b}} y\,g(y)\,dy$
              why: That measures the radius from the $x$-axis, which is not the axis of revolution.
            - value: '"2*(c + x)*(b*x - x^2)"'
              text: $2\pi\int_0^{@{b}} (@{c} + y)\,g(y)\,dy$
              why: That is the distance to $y = -@{c}$. Higher strips are closer to an axis above them.
            - value: '"(c - b*x + x^2)^2"'
              text: $\pi\int_0^{@{b}} (@{c} - g(y))^2\,dy$
              why: That makes disks from horizontal strips, which happens only about a vertical axis.
        verify: 'near(integrate(answer, 0, b), integrate(w(u) = (c - b/2 + sqrt(b^2/4 - u))^2 - (c - b/2 - sqrt(b^2/4 - u))^2, 0, b^2/4), 1e-4)'
        steps:
          - title: Pick the strips that fit the formula
            text: |
              The curve gives $x$ in terms of $y$, so use horizontal strips of length $g(y)$. That length is zero at $y = 0$ and $y = @{b}$, which are the limits.
          - title: Compare the strips with the axis
            text: |
              They are parallel to $y = @{c}$, so they make shells. The axis is above them, and the strip at height $y$ is $@{c} - y$ from it.
          - title: Multiply circumference by length
            text: |
              Each shell unrolls into a sheet of thickness $dy$.
              $$V = 2\pi\int_0^{@{b}} (@{c} - y)\,g(y)\,dy$$
        takeaway: With the axis beyond the region, the radius is the axis's coordinate minus the strip's.
      - id: drilled-bead
        title: A ball with a hole through it
        skill: 3
        kind: chain
        variants:
          - {R: 5, a: 3}
          - {R: 5, a: 4}
          - {R: 10, a: 8}
        let:
          h: sqrt(R^2 - a^2)
        prompt: |
          A bead is made by drilling a hole of radius @{a} mm straight through the center of a ball of radius @{R} mm. What volume remains, in cubic millimeters?
        figures:
          - alt: A cross section shows a circle of radius @{R}. The parts outside the band from x = −@{a} to x = @{a} are shaded.
            plot: |
              x @{-2 * R}..@{2 * R} "x" bare
              y @{-1.25 * R}..@{1.25 * R} "y" bare
              axes equal nogrid
              shade sqrt(max(0, @{R^2} - x^2)), -sqrt(max(0, @{R^2} - x^2)) on=@{a}..@{R} blue
              shade sqrt(max(0, @{R^2} - x^2)), -sqrt(max(0, @{R^2} - x^2)) on=-@{R}..-@{a} blue
              polar @{R} gray thin
              line @{a},-@{h} @{a},@{h} blue
              line -@{a},-@{h} -@{a},@{h} blue
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 4 * h^3 / 3}
          wrong:
            - value: 2 * h^3 / 3
              why: That measures each shell only from the equator up, which gives half of the bead.
            - value: 4 * R^3 / 3 - 2 * a^2 * h
              why: That removes a cylinder of length @{2 * h} but keeps the two caps, which the drill also takes away.
            - value: 4 * (R^3 - a^3) / 3
              why: That removes a ball of radius @{a}. The hole goes all the way through.
        verify: 'H = sqrt(R^2 - a^2); near(answer, integrate(w(u) = R^2 - u^2 - a^2, -H, H))'
        steps:
          - title: Describe the bead as a set of shells
            text: |
              Let the hole follow the $y$-axis. The shells that survive have radii $x$ from @{a} to @{R}, and each runs from the bottom of the ball to the top.
              $$V = \int_{@{a}}^{@{R}} 2\pi x \cdot 2\sqrt{@{R^2} - x^2}\,dx$$
          - title: Substitute for the expression under the root
            text: |
              With $u = @{R^2} - x^2$ we have $2x\,dx = -du$, and $u$ falls from @{h^2} to 0. The minus sign swaps the limits.
              $$V = 2\pi\int_0^{@{h^2}} \sqrt{u}\,du$$
          - title: Use the power rule
            text: |
              The antiderivative is $\tfrac23 u^{3/2}$, and $@{h^2}^{3/2} = @{h^3}$.
              $$V = 2\pi \cdot \frac23 \cdot @{h^3} = @{pifrac(4 * h^3, 3)}$$
        takeaway: With shells, drilling a hole along the axis only changes the lower limit.
      - id: ring-from-disk
        title: A doughnut from a disk
        skill: 4
        kind: chain
        variants:
          - {c: 5, r: 2}
          - {c: 7, r: 3}
          - {c: 3, r: 2}
        prompt: |
          The disk $x^2 + y^2 \le @{r^2}$ is revolved about the line $x = @{c}$. What is the volume of the resulting ring?
        choice:
          show: '$@{it}\pi^2$'
          right: {value: 2 * c * r^2}
          wrong:
            - value: c * r^2
              why: That uses $\sqrt{@{r^2} - x^2}$ as the shell's height, which revolves only the top half of the disk.
            - value: 2 * (c - r) * r^2
              why: That gives every shell the radius @{c - r} of the innermost one.
            - value: 2 * (c + r) * r^2
              why: That gives every shell the radius @{c + r} of the outermost one.
        verify: 'near(answer*pi, integrate(w(u) = (c + sqrt(r^2 - u^2))^2 - (c - sqrt(r^2 - u^2))^2, -r, r), 1e-4)'
        steps:
          - title: Set up shells about the line
            text: |
              The strip at $x$ has height $h = 2\sqrt{@{r^2} - x^2}$, and it is $@{c} - x$ from the axis.
              $$V = 2\pi\int_{-@{r}}^{@{r}} (@{c}h - xh)\,dx$$
          - title: Use symmetry on one term
            text: |
              The height $h$ is even, so $xh$ is odd. Its integral from $-@{r}$ to @{r} is zero.
          - title: Recognize the other as an area
            text: |
              The integral of $h$ alone is the area of the disk, $@{r^2}\pi$.
              $$V = 2\pi \cdot @{c} \cdot @{r^2}\pi = @{2 * c * r^2}\pi^2$$
              This is the disk's area times the distance that its center travels.
        takeaway: Before hunting for an antiderivative, look for a part that is odd and a part that is a known area.
  - id: lengths-and-surfaces
    title: Lengths and Surfaces
    cards:
      - title: The element of length
        text: |
          A tiny piece of a curve is the hypotenuse of a triangle with legs $dx$ and $dy$. Factor out whichever leg is more convenient.
          $$\begin{aligned} ds &= \sqrt{1 + (dy/dx)^2}\,dx \\ &= \sqrt{1 + (dx/dy)^2}\,dy \end{aligned}$$
          The length is $\int ds$. Expand under the root and look for a perfect square. If $y' = x - 1/(4x)$, its square has the middle term $-\tfrac12$. Adding 1 makes that $+\tfrac12$, so for $x > 0$,
          $$ds = \left(x + \frac{1}{4x}\right)dx$$
      - title: A revolved curve makes bands
        text: |
          Revolving a piece of curve makes a narrow band. Its area is its circumference times its **slant** width $ds$, not $dx$.
          $$S = \int 2\pi r\,ds$$
          Here $r$ is the distance from the curve to the axis. In the first quadrant, that is $y$ for the $x$-axis and $x$ for the $y$-axis.

          Revolving $y = 2x$ for $0 \le x \le 1$ about the $x$-axis gives $ds = \sqrt{5}\,dx$, so
          $$S = \int_0^1 4\pi x\sqrt{5}\,dx = 2\sqrt{5}\,\pi$$
    problems:
      - id: surface-about-low-line
        title: Setting up a surface area
        skill: 6
        variants:
          - {n: 3, c: 2}
          - {n: 2, c: 3}
          - {n: 4, c: 5}
        prompt: |
          The curve $y = x^@{n}$ for $0 \le x \le 1$ is revolved about the line $y = -@{c}$. The surface has area $2\pi\int_0^1 g(x)\,dx$. Which is $g(x)$?
        choice:
          right: {value: '"(x^n + c)*sqrt(1 + n^2*x^(2*n - 2))"', text: '$(x^@{n} + @{c})\sqrt{1 + @{n^2}x^@{2 * n - 2}}$'}
          wrong:
            - value: '"(x + c)*sqrt(1 + n^2*x^(2*n - 2))"'
              text: $(x + @{c})\sqrt{1 + @{n^2}x^@{2 * n - 2}}$
              why: That is the distance to the vertical line $x = -@{c}$. The distance to a horizontal line uses $y$.
            - value: '"(x^n + c)*sqrt(1 + x^(2*n))"'
              text: $(x^@{n} + @{c})\sqrt{1 + x^@{2 * n}}$
              why: That squares the function under the root. The slant depends on its derivative.
            - value: '"(x^n + c)^2*sqrt(1 + n^2*x^(2*n - 2))"'
              text: $(x^@{n} + @{c})^2\sqrt{1 + @{n^2}x^@{2 * n - 2}}$
              why: That squares the radius, as for a disk. A band's circumference has the radius only once.
        verify: 'near(integrate(answer, 0, 1), sumOf(s(j) = (((j - 0.5)/200)^n + c)*hypot(1/200, (j/200)^n - ((j - 1)/200)^n), 1, 200), 1e-4)'
        steps:
          - title: Find the radius of a band
            text: |
              The axis is horizontal, so measure vertically from it up to the curve.
              $$r = x^@{n} - (-@{c}) = x^@{n} + @{c}$$
          - title: Find the slant width of the band
            text: |
              The slope is $@{texCalc("n*x^(n - 1)")}$, wherever the axis may be.
              $$ds = \sqrt{1 + @{n^2}x^@{2 * n - 2}}\,dx$$
          - title: Multiply the two
            text: |
              The band's area is $2\pi r\,ds$, and the $2\pi$ is already outside the integral.
              $$g(x) = (x^@{n} + @{c})\sqrt{1 + @{n^2}x^@{2 * n - 2}}$$
        takeaway: In a surface area, the axis decides the radius and the curve alone decides $ds$.
      - id: hanging-cable
        title: The length of a hanging cable
        skill: 5
        variants:
          - {a: 10, b: 8}
          - {a: 20, b: 15}
          - {a: 8, b: 10}
        let:
          L: a * (exp(b / a) - exp(-b / a))
        prompt: |
          A cable hangs between poles at $x = -@{b}$ and $x = @{b}$. With distances in meters, its shape is
          $$y = @{a / 2}\left(e^{x/@{a}} + e^{-x/@{a}}\right)$$
          How long is the cable?
        number:
          answer: L
          decimals: 1
          unit: m
          slips:
            - value: L / 2
              why: That runs only from the lowest point to one pole.
            - value: 2 * L
              why: That drops the factor $\tfrac12$ when taking the root of $1 + (y')^2$.
        verify: 'f(t) = a*cosh(t/a); w = b/200; near(answer, sumOf(s(j) = hypot(w, f(j*w) - f((j - 1)*w)), -199, 200), 1e-4)'
        steps:
          - title: Find the slope and square it
            text: |
              Write $u = x/@{a}$, so that $y' = \tfrac12(e^u - e^{-u})$. The two exponentials multiply to 1.
              $$(y')^2 = \tfrac14(e^{2u} - 2 + e^{-2u})$$
          - title: Add 1 and look for a square
            text: |
              Adding 1 adds 4 inside the parentheses, which turns the $-2$ into $+2$.
              $$1 + (y')^2 = \tfrac14(e^u + e^{-u})^2$$
              So $ds = \tfrac12(e^u + e^{-u})\,dx$.
          - title: Integrate from pole to pole
            text: |
              The cable is symmetric, so double the right half.
              $$\begin{aligned} L &= @{a}\Big[e^{x/@{a}} - e^{-x/@{a}}\Big]_0^{@{b}} \\ &= @{a}(e^{@{b / a}} - e^{-@{b / a}}) \\ &\approx @{fix(L, 1)}\ \text{m} \end{aligned}$$
        takeaway: If adding 1 flips the sign of a middle term, the root in an arc length disappears.
      - id: length-with-vertical-tangent
        title: A curve that starts out vertical
        skill: 5
        kind: chain
        variants:
          - {q: 2}
          - {q: 3}
          - {q: 4}
        let:
          Y: q^2 - 1
        prompt: |
          What is the length of this curve, for $x \ge 0$, from the origin to the point where $y = @{Y}$?
          $$y = \left(\frac{3x}{2}\right)^{2/3}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * (q^3 - 1) / 3}
          wrong:
            - value: 2 * q^3 / 3
              why: That drops the lower limit. At $y = 0$, the power $(1 + y)^{3/2}$ is 1.
            - value: Y + Y^2 / 2
              why: That integrates $1 + y$ without taking its square root.
            - value: 3 * (q^3 - 1) / 2
              why: That multiplies by the new exponent $3/2$, where the power rule divides by it.
        verify: 'near(answer, integrate(f(t) = sqrt(1 + (1.5*t)^(-2/3)), 0, (q^2 - 1)^1.5/1.5), 1e-4)'
        steps:
          - title: Decide which variable to integrate in
            text: |
              The slope $dy/dx$ is unbounded at the origin, and the endpoint is given by its height. Both suggest solving for $x$.
              $$x = \tfrac23 y^{3/2}$$
          - title: Write the element of length
            text: |
              Now $dx/dy = \sqrt{y}$, whose square is simply $y$.
              $$L = \int_0^{@{Y}} \sqrt{1 + y}\,dy$$
          - title: Integrate the root
            text: |
              The base $1 + y$ runs from 1 to @{q^2}.
              $$\begin{aligned} L &= \tfrac23\Big[(1 + y)^{3/2}\Big]_0^{@{Y}} \\ &= \tfrac23(@{q^3} - 1) = @{frac(2 * (q^3 - 1), 3)} \end{aligned}$$
        takeaway: A curve has the same length in either variable, so use the one with the simpler derivative.
      - id: parabolic-dish
        title: The surface of a dish
        skill: 6
        kind: chain
        variants:
          - {p: 4, a: 3}
          - {p: 3, a: 4}
          - {p: 8, a: 6}
        let:
          c: sqrt(p^2 + a^2)
        prompt: |
          A dish is formed by revolving $y = x^2/@{2 * p}$, for $0 \le x \le @{a}$, about the $y$-axis. What is the area of its inner surface?
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 2 * (c^3 - p^3) / (3 * p)}
          wrong:
            - value: a^2
              why: That uses $dx$ in place of $ds$, which gives the flat disk across the opening.
            - value: 2 * c^3 / (3 * p)
              why: That starts the new variable at 0. At $x = 0$, the expression under the root is not zero.
            - value: 4 * (c^3 - p^3) / (3 * p)
              why: That takes $du$ as $x\,dx$ in the substitution. The derivative of $x^2$ brings a 2.
        verify: 'w = a/300; near(answer, sumOf(s(j) = (2*j - 1)*w*hypot(w, (2*j - 1)*w^2/(2*p)), 1, 300), 1e-4)'
        steps:
          - title: Find the radius and slant width of a band
            text: |
              The distance to the $y$-axis is $x$. The slope is $x/@{p}$, so
              $$\begin{aligned} ds &= \sqrt{1 + x^2/@{p^2}}\,dx \\ &= \tfrac{1}{@{p}}\sqrt{@{p^2} + x^2}\,dx \end{aligned}$$
          - title: Let the radius supply a substitution
            text: |
              In $\int 2\pi x\,ds$, put $u = @{p^2} + x^2$. Then $du = 2x\,dx$ is already there.
              $$S = \frac{\pi}{@{p}}\int_{@{p^2}}^{@{c^2}} \sqrt{u}\,du$$
          - title: Evaluate at the new limits
            text: |
              The antiderivative is $\tfrac23 u^{3/2}$, and the limits have the square roots @{p} and @{c}.
              $$\frac{\pi}{@{p}} \cdot \frac23(@{c^3} - @{p^3}) = @{pifrac(2 * (c^3 - p^3), 3 * p)}$$
        takeaway: A surface area can be easier than the curve's length, because the radius may supply the factor that a substitution needs.
      - id: band-on-sphere
        title: A band around a sphere
        skill: 6
        kind: chain
        variants:
          - {R: 5, a: -3, b: 4}
          - {R: 13, a: 5, b: 12}
          - {R: 10, a: 6, b: 9}
        prompt: |
          A sphere of radius @{R} is centered at the origin. Find the area of the part of its surface between the planes $x = @{a}$ and $x = @{b}$.
        number:
          answer: 2 * pi * R * (b - a)
          decimals: 1
          slips:
            - value: integrate(f(t) = 2*pi*sqrt(R^2 - t^2), a, b)
              why: That gives each band the width $dx$. The surface is tilted, so its width is the longer $ds$.
            - value: pi * (R^2 * (b - a) - (b^3 - a^3) / 3)
              why: That integrates $\pi y^2$, which gives the volume between the planes.
        verify: 'near(answer, integrate(f(t) = 2*pi*R*sin(t)*R, acos(b/R), acos(a/R)))'
        steps:
          - title: Find a curve that sweeps out the surface
            text: |
              Revolving the upper semicircle about the $x$-axis gives the sphere.
              $$y = \sqrt{@{R^2} - x^2}, \quad y' = -\frac{x}{y}$$
          - title: Simplify the slant width
            text: |
              Over a common denominator, the circle's own equation appears on top.
              $$ds = \sqrt{\frac{y^2 + x^2}{y^2}}\,dx = \frac{@{R}}{y}\,dx$$
          - title: Multiply by the circumference and integrate
            text: |
              In $2\pi y\,ds$ the $y$ cancels, because smaller bands are tilted just enough to make up for their size.
              $$\begin{aligned} S &= \int_{@{a}}^{@{b}} @{2 * R}\pi\,dx \\ &= @{2 * R * (b - a)}\pi \approx @{fix(2 * pi * R * (b - a), 1)} \end{aligned}$$
        takeaway: On a given sphere, the area between two parallel cuts depends only on how far apart they are.
