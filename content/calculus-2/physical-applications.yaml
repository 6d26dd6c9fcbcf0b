skills:
  - Find the work done by a force that varies
  - Find the work needed to pump liquid from a tank
  - Find the force of a liquid on a submerged plate
  - Find the centroid of a plane region
  - Solve growth and decay models by separating variables
  - Find how long a tank takes to drain
lessons:
  - id: work
    title: Work and Pumping
    cards:
      - title: Work adds force times distance
        text: |
          Over a short move $dx$, a force along the motion is nearly constant and does the work $F\,dx$. So the total is the signed area under the force's graph.
          $$W = \int_a^b F(x)\,dx$$
          Newtons times meters give joules (J).

          Holding a spring $x$ meters **beyond its natural length** takes the force $F = kx$. With $k = 200$ N/m, stretching it 0.1 m from rest takes
          $$\int_0^{0.1} 200x\,dx = 1\ \text{J}$$
      - title: Lift one layer at a time
        text: |
          In pumping, different layers rise different distances. A layer at height $y$, with area $A(y)$, weighs $wA(y)\,dy$, where $w$ is the weight per unit volume. If the outlet is at height $H$, it rises $H - y$.
          $$W = \int wA(y)(H - y)\,dy$$
          The limits cover only the liquid that is removed. For a full tank of water 2 m deep, with area 3 m² and $w = 9800$ N/m³,
          $$\int_0^2 29{,}400(2 - y)\,dy = 58{,}800\ \text{J}$$
        figures:
          - alt: A thin layer in a tank is at height y above the bottom, and H − y below the outlet at the top.
            diagram: |
              height 130
              rect 0,0 4,4 blue fill
              rect 0,1.4 4,1.6 orange fill
              dim 4,0 4,1.5 "y" right
              dim 4,1.5 4,4 "H − y" right
              dim 0,0 0,4 "H" left
    problems:
      - id: fading-push
        title: Work done by a fading force
        skill: 1
        variants:
          - {k: 60, b: 3}
          - {k: 100, b: 4}
          - {k: 90, b: 2}
        prompt: |
          A cart moves along a track from $x = 0$ to $x = @{b}$ m. It is pushed forward with a force, in newtons, of
          $$F(x) = \frac{@{k}}{(x + 1)^2}$$
          How much work does this force do?
        number:
          answer: k - k / (b + 1)
          unit: J
          slips:
            - value: k * b
              why: That keeps the starting force of @{k} N for the whole distance.
            - value: (k + k / (b + 1)^2) * b / 2
              why: That averages the first and last forces, as if the force fell along a straight line.
        verify: 'near(answer, integrate(f(t) = k/(t + 1)^2, 0, b))'
        steps:
          - title: Write the work as a sum over short moves
            text: |
              The force changes along the way, so no single value can be multiplied by the whole distance.
              $$W = \int_0^{@{b}} @{k}(x + 1)^{-2}\,dx$$
          - title: Find an antiderivative
            text: |
              The inner function $x + 1$ has derivative 1, so the power rule applies directly.
              $$W = \left[-\frac{@{k}}{x + 1}\right]_0^{@{b}}$$
          - title: Evaluate at both positions
            text: |
              The result is positive, since the force points along the motion.
              $$W = -@{k / (b + 1)} + @{k} = @{k - k / (b + 1)}\ \text{J}$$
        takeaway: Force times distance becomes an integral as soon as the force depends on position.
      - id: spring-second-stretch
        title: Stretching a spring farther
        skill: 1
        kind: chain
        variants:
          - {L: 20, a: 10, b: 30, W: 2}
          - {L: 30, a: 20, b: 30, W: 8}
          - {L: 25, a: 10, b: 20, W: 3}
        let:
          k: 20000 * W / a^2
        prompt: |
          A spring obeys Hooke's law and has a natural length of @{L} cm. Stretching it from that length to @{L + a} cm takes @{W} J. How much work does it then take to stretch it farther, from @{L + a} cm to @{L + b} cm?
        number:
          answer: W * (b^2 - a^2) / a^2
          unit: J
          slips:
            - value: W * (b - a) / a
              why: That makes the work proportional to the distance, but the spring pulls back harder as it stretches.
            - value: W * b^2 / a^2
              why: That is the total from the natural length. It includes the @{W} J already done.
            - value: W * ((L + b)^2 - (L + a)^2) / ((L + a)^2 - L^2)
              why: That uses the spring's whole length for $x$. The force depends only on the stretch.
        verify: 'near(answer/W, integrate(f(s) = s - L, L + a, L + b)/integrate(g(s) = s - L, L, L + a))'
        steps:
          - title: Turn the lengths into stretches
            text: |
              Hooke's law, $F = kx$, measures $x$ from the natural length. Subtracting @{L} cm gives stretches of @{a / 100} m and @{b / 100} m.
          - title: Find the stiffness from the known work
            text: |
              The integral of $kx$ from 0 is $\tfrac12 kx^2$, and this equals @{W} J at $x = @{a / 100}$.
              $$k = \frac{2(@{W})}{@{a / 100}^2} = @{k}\ \text{N/m}$$
          - title: Integrate over the further stretch
            text: |
              This time the force does not start from zero.
              $$\begin{aligned} W &= \int_{@{a / 100}}^{@{b / 100}} @{k}x\,dx \\ &= @{k / 2}(@{b / 100}^2 - @{a / 100}^2) \\ &= @{W * (b^2 - a^2) / a^2}\ \text{J} \end{aligned}$$
        takeaway: The limits in a spring's work integral are stretches, never lengths.
      - id: hoist-part-way
        title: Hoisting a load on a heavy cable
        skill: 1
        kind: chain
        variants:
          - {L: 30, w: 8, P: 200, d: 10}
          - {L: 40, w: 5, P: 150, d: 30}
          - {L: 50, w: 12, P: 500, d: 20}
        let:
          F: P + w * L
        prompt: |
          A @{P} N load hangs from a winch on @{L} m of cable that weighs @{w} N per meter. How much work does the winch do in slowly winding in @{d} m of the cable?
        choice:
          show: '@{commas(it)} J'
          right: {value: F * d - w * d^2 / 2}
          wrong:
            - value: F * d
              why: That keeps the starting weight all the way. The hanging part gets lighter as it is wound in.
            - value: P * d + w * d^2 / 2
              why: That forgets the @{L - d} m of cable still hanging, which also rises @{d} m.
            - value: w * L * d - w * d^2 / 2
              why: That lifts the cable but not the load on its end.
        verify: 'near(answer, P*d + integrate(f(s) = w*s, 0, d) + integrate(g(s) = w*d, d, L))'
        steps:
          - title: Find the force after some cable is wound in
            text: |
              Once $x$ meters are on the drum, the winch holds the load and the $@{L} - x$ meters that still hang.
              $$\begin{aligned} F(x) &= @{P} + @{w}(@{L} - x) \\ &= @{F} - @{w}x \end{aligned}$$
          - title: Integrate over the distance wound
            text: |
              The winch stops at $x = @{d}$, before the cable runs out.
              $$W = \Big[@{F}x - @{w / 2}x^2\Big]_0^{@{d}}$$
          - title: Evaluate the work
            text: |
              The subtracted term is the saving from the shortening cable.
              $$@{commas(F * d)} - @{commas(w * d^2 / 2)} = @{commas(F * d - w * d^2 / 2)}\ \text{J}$$
        takeaway: The force on a winch at any moment is the weight of everything that is still hanging.
      - id: pump-part-full-cylinder
        title: Emptying a partly full tank
        skill: 2
        variants:
          - {r: 2, H: 5, d: 3}
          - {r: 3, H: 6, d: 2}
          - {r: 2, H: 7, d: 4}
        let:
          J: H * d - d^2 / 2
        prompt: |
          An upright cylindrical tank has radius @{r} m and height @{H} m. It holds water @{d} m deep, weighing 9.8 kN/m³. How much work does it take to pump all the water up to the rim?
        figures:
          - alt: A side view of a tank @{H} m tall and @{2 * r} m wide, with water in the bottom @{d} m.
            diagram: |
              height 150
              rect 0,0 @{2 * r},@{d} blue fill
              line 0,@{H} 0,0 @{2 * r},0 @{2 * r},@{H}
              dim 0,0 0,@{H} "@{H} m" left
              dim @{2 * r},0 @{2 * r},@{d} "@{d} m" right
              dim @{r},0 @{2 * r},0 "@{r} m" below
        number:
          answer: 9.8 * pi * r^2 * J
          decimals: 0
          unit: kJ
          slips:
            - value: 9.8 * pi * r^2 * d^2 / 2
              why: That lifts each layer only to the original water level, not to the rim.
            - value: 9.8 * pi * r^2 * H^2 / 2
              why: That integrates over the tank's whole height, as if it were full.
            - value: 9.8 * pi * r^2 * H * d
              why: That lifts all the water @{H} m. Only the bottom layer rises that far.
        verify: 'near(answer, 9.8*(pi*r^2*d)*(H - d/2))'
        steps:
          - title: Weigh one thin layer
            text: |
              Let $y$ be the height above the floor. Every layer is a disk of area $@{r^2}\pi$ m², so it weighs $9.8 \times @{r^2}\pi\,dy$ kilonewtons.
          - title: Find its lift and the limits
            text: |
              The layer rises $@{H} - y$ meters to the rim, but there is water only from $y = 0$ to $y = @{d}$.
              $$\int_0^{@{d}} (@{H} - y)\,dy = @{H * d} - @{d^2 / 2} = @{J}$$
          - title: Multiply by the constant factors
            text: |
              Kilonewtons times meters give kilojoules.
              $$9.8 \times @{r^2}\pi \times @{J} \approx @{fix(9.8 * pi * r^2 * J, 0)}\ \text{kJ}$$
        takeaway: The liquid sets the limits of a pumping integral, and the outlet sets the distance.
      - id: pump-cone-to-spout
        title: Pumping from a cone to a raised outlet
        skill: 2
        kind: chain
        variants:
          - {R: 2, H: 6, s: 1}
          - {R: 3, H: 4, s: 2}
          - {R: 3, H: 6, s: 2}
        let:
          J: (H + s) * H^3 / 3 - H^4 / 4
          W: 9.8 * pi * R^2 / H^2 * J
        prompt: |
          A conical tank stands point down. It is @{H} m deep, has a radius of @{R} m at the top, and is full of water weighing 9.8 kN/m³. How much work does it take to pump all the water to an outlet @{s} m above the top?
        figures:
          - alt: A side view of a full cone, point down, @{H} m deep with a top radius of @{R} m. The outlet is @{s} m above the top.
            diagram: |
              height 180
              polygon 0,0 @{R},@{H} -@{R},@{H} blue fill
              line 0,@{H} 0,@{H + s} @{R},@{H + s} gray thick
              dim -@{R},@{H} 0,@{H} "@{R} m" above
              dim @{R},0 @{R},@{H} "@{H} m" right
              dim @{R},@{H} @{R},@{H + s} "@{s} m" right
        number:
          answer: W
          decimals: 0
          unit: kJ
          slips:
            - value: 9.8 * pi * R^2 * H^2 / 12
              why: That lifts the water only to the top of the tank, @{s} m short of the outlet.
            - value: 9.8 * pi * R^2 * H / 3 * (H / 2 + s)
              why: That lifts all the water from half depth. Most of a cone's water is near its wide end.
            - value: 9.8 * pi * R^2 * H / 3 * (3 * H / 4 + s)
              why: That uses $y + @{s}$ as the lift while measuring $y$ up from the point, so the widest layers rise farthest.
        verify: 'near(answer, integrate(f(u) = 9.8*pi*(R*(1 - u/H))^2*(u + s), 0, H))'
        steps:
          - title: Find the size of a layer from its height
            text: |
              Measure $y$ up from the point. By similar triangles, the radius there is $@{frac(R, H)}y$.
              $$A(y) = @{frac(R^2, H^2)}\pi y^2$$
          - title: Multiply its weight by its lift
            text: |
              The outlet is at height $@{H} + @{s} = @{H + s}$, while the water stops at @{H}.
              $$W = 9.8\int_0^{@{H}} A(y)(@{H + s} - y)\,dy$$
          - title: Integrate the part that varies
            text: |
              Leaving the constants aside, the integrand is $@{H + s}y^2 - y^3$.
              $$\left[\frac{@{H + s}y^3}{3} - \frac{y^4}{4}\right]_0^{@{H}} = @{J}$$
          - title: Restore the constants
            text: |
              With the weight in kilonewtons, the work is in kilojoules.
              $$9.8 \times @{frac(R^2, H^2)}\pi \times @{J} \approx @{fix(W, 0)}\ \text{kJ}$$
        takeaway: Write a layer's size and its lift in the same coordinate before multiplying them.
  - id: pressure-and-centroids
    title: Fluid Force and Centroids
    cards:
      - title: Pressure grows with depth
        text: |
          At depth $y$, a liquid weighing $w$ per unit volume presses with $wy$ on each unit of area. On a vertical plate, use **horizontal** strips, since each lies at a single depth. With $L(y)$ for the strip's length,
          $$F = \int wy\,L(y)\,dy$$
          A wall 5 m wide holds back water 2 m deep. With $w = 9.8$ kN/m³,
          $$F = \int_0^2 49y\,dy = 98\ \text{kN}$$
          Air pressure is left out, because it acts on both sides.
      - title: The centroid is an average position
        text: |
          A vertical strip between a top curve $f$ and a bottom curve $g$ has area $(f - g)\,dx$, and its center is at height $(f + g)/2$. Averaging these centers over the area $A$ gives the **centroid**.
          $$\begin{aligned} \bar{x} &= \frac{1}{A}\int x(f - g)\,dx \\ \bar{y} &= \frac{1}{A}\int \frac{f^2 - g^2}{2}\,dx \end{aligned}$$
          Under $y = x^2$ on $[0, 1]$, the area is $\tfrac13$ and these integrals are $\tfrac14$ and $\tfrac{1}{10}$. So the centroid is $(0.75, 0.3)$.
        figures:
          - alt: The region under y = x² from 0 to 1 is shaded, with its centroid marked at (0.75, 0.3).
            plot: |
              x 0..1.25 "x" step=0.25
              y 0..1 "y" step=0.5
              axes height=120 nogrid
              fn x^2 on=0..1 fill
              point 0.75,0.3
      - title: Moments add and subtract
        text: |
          An area times its centroid's coordinate is a **moment**. Moments are integrals, so those of separate pieces add, and a hole's is subtracted. Areas of 3 and 1, centered at $x = 0$ and $x = 8$, have their joint centroid at $x = 8/4 = 2$.

          The fluid force integral is a moment too: $F$ equals $w$ times the plate's area times the depth of its centroid. A triangle's centroid is a third of the way from its base to the opposite vertex.
    problems:
      - id: submerged-gate
        title: The force on a submerged gate
        skill: 3
        variants:
          - {L: 3, h: 2, d: 4}
          - {L: 5, h: 2, d: 3}
          - {L: 4, h: 3, d: 2}
        let:
          J: ((d + h)^2 - d^2) / 2
        prompt: |
          A vertical rectangular gate in a dam is @{L} m wide and @{h} m tall. Its top edge is @{d} m below the surface. Water weighs 9.8 kN/m³. Ignoring air pressure, find the force of the water on the gate.
        figures:
          - alt: A rectangle @{L} m wide and @{h} m tall has its top edge @{d} m below the water's surface.
            diagram: |
              height 160
              line -2,0 @{L + 2},0 "surface" blue above
              rect 0,-@{d + h} @{L},-@{d} "@{L} m" "@{h} m" "" "" orange fill
              dim 0,-@{d} 0,0 "@{d} m" left
        number:
          answer: 9.8 * L * J
          decimals: 0
          unit: kN
          slips:
            - value: 9.8 * L * h^2 / 2
              why: That measures depth from the top of the gate. Pressure depends on the depth below the surface.
            - value: 9.8 * L * h * (d + h)
              why: That applies the pressure at the bottom edge to the whole gate.
        verify: 'near(answer, sumOf(s(j) = 9.8*(d + h*(j - 0.5)/50)*L*h/50, 1, 50))'
        steps:
          - title: Find the force on one horizontal strip
            text: |
              At depth $y$ the pressure is $9.8y$ kN/m², and the strip's area is $@{L}\,dy$.
              $$dF = @{fix(9.8 * L, 1)}y\,dy$$
          - title: Find the depths that the gate covers
            text: |
              Its top is at $y = @{d}$, and its bottom is @{h} m lower, at $y = @{d + h}$.
          - title: Add the strips
            text: |
              The antiderivative of $y$ is $y^2/2$.
              $$@{fix(9.8 * L, 1)} \times \frac{@{d + h}^2 - @{d}^2}{2} \approx @{fix(9.8 * L * J, 0)}\ \text{kN}$$
        takeaway: In a fluid force, depth is always measured from the liquid's surface.
      - id: rank-four-plates
        title: Four plates of equal area
        skill: 3
        variants:
          - {h: 6}
          - {h: 12}
        prompt: |
          Four flat plates have the same area. Three are vertical, each reaching from the water's surface to a depth of @{h} m, and each triangle has a horizontal base. The fourth lies level at that depth. Order them by the water's force on one face, least first.
        order:
          - text: A triangle pointing down
            why: Most of its area is near the surface, and its centroid is only @{h / 3} m deep.
          - text: An upright rectangle
            why: Its area is spread evenly, so its centroid is @{h / 2} m deep.
          - text: A triangle pointing up
            why: Its wide base is at the bottom, which puts its centroid @{2 * h / 3} m deep.
          - text: The level plate
            why: Every part of it is at the full depth of @{h} m.
        steps:
          - title: Relate the force to an average depth
            text: |
              The integral of depth times area is the total area times the centroid's depth $\bar{y}$.
              $$F = w\int y\,dA = wA\bar{y}$$
              The plates share $w$ and $A$, so only $\bar{y}$ matters.
          - title: Locate the centroids of the triangles
            text: |
              Each is $@{h}/3 = @{h / 3}$ m from its base. That is a depth of @{h / 3} m when the base is at the surface, and @{2 * h / 3} m when it is at the bottom.
          - title: Place the other two plates
            text: |
              The rectangle's centroid is halfway down, and the level plate's is all the way down.
              $$@{h / 3} < @{h / 2} < @{2 * h / 3} < @{h}$$
        takeaway: The force on a flat plate is its area times the pressure at its centroid.
      - id: centroid-between-curves
        title: The centroid of a region between curves
        skill: 4
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        let:
          b: k^2
        prompt: |
          Where is the centroid of the region enclosed by $y = @{k}\sqrt{x}$ and $y = x$?
        figures:
          - alt: A square root curve and a line meet at the origin and again in the first quadrant. The region below the curve and above the line is shaded.
            plot: |
              x 0..@{1.25 * b} "x" bare
              y 0..@{1.125 * b} "y" bare
              axes height=150 nogrid
              shade @{k}*sqrt(x), x on=0..@{b}
              fn @{k}*sqrt(x) "y = @{k}√x" at=@{0.375 * b} above-left
              fn x "y = x" at=@{0.5 * b} below-right
        choice:
          show: '$\left(@{frac(it[1])}, @{frac(it[2])}\right)$'
          right: {value: '[2*b/5, b/2]'}
          wrong:
            - value: '[2*b/5, b/10]'
              why: That uses $(f - g)^2$, which places each strip as if it stood on the $x$-axis.
            - value: '[2*b/5, b]'
              why: That leaves out the $\tfrac12$ that puts each strip's center midway between the curves.
            - value: '[b/2, b/2]'
              why: That is midway between the corners, but the region is thicker toward its left end.
        verify: 'A = integrate(f(u) = u - u^2/k^2, 0, k^2); near(answer[1]*A, integrate(g(u) = (u^2 - u^4/k^4)/2, 0, k^2)) and near(answer[2]*A, integrate(q(u) = u*(u - u^2/k^2), 0, k^2))'
        steps:
          - title: Find the area of the region
            text: |
              The curves meet where $x^2 = @{b}x$, at 0 and @{b}, and the root is on top.
              $$A = \left[\frac{@{2 * k}x^{3/2}}{3} - \frac{x^2}{2}\right]_0^{@{b}} = @{frac(b^2, 6)}$$
          - title: Weight each strip by its x-coordinate
            text: |
              The integrand is $x(@{k}\sqrt{x} - x)$.
              $$\left[\frac{@{2 * k}x^{5/2}}{5} - \frac{x^3}{3}\right]_0^{@{b}} = @{frac(b^3, 15)}$$
          - title: Weight each strip by the height of its center
            text: |
              Half the sum of the curves, times their difference, is $\tfrac12(@{b}x - x^2)$.
              $$\frac12\left[\frac{@{b}x^2}{2} - \frac{x^3}{3}\right]_0^{@{b}} = @{frac(b^3, 12)}$$
          - title: Divide both moments by the area
            text: |
              This turns the weighted totals into average positions.
              $$\bar{x} = @{frac(b^3, 15)} \div @{frac(b^2, 6)} = @{frac(2 * b, 5)}$$
              $$\bar{y} = @{frac(b^3, 12)} \div @{frac(b^2, 6)} = @{frac(b, 2)}$$
        takeaway: A strip's area uses the difference of the two curves, and the height of its center uses their average.
      - id: half-ring-centroid
        title: The centroid of half a ring
        skill: 4
        kind: chain
        variants:
          - {R: 4, r: 2}
          - {R: 6, r: 5}
          - {R: 5, r: 2}
        let:
          M: 2 * (R^3 - r^3) / 3
          A: (R^2 - r^2) / 2
        prompt: |
          A region lies above the $x$-axis, between circles of radius @{r} and @{R} centered at the origin. Find the $y$-coordinate of its centroid.
        figures:
          - alt: An arch is shaded between semicircles of radius @{r} and @{R}, both centered at the origin.
            plot: |
              x @{-R - 1}..@{R + 1} "x" ticks=@{-R},@{-r},@{r},@{R}
              y 0..@{R + 1} "y" bare
              axes equal nogrid
              shade sqrt(max(0, @{R^2} - x^2)), sqrt(max(0, @{r^2} - x^2)) on=-@{R}..@{R} blue
              polar @{R} on=0..pi blue
              polar @{r} on=0..pi blue
        number:
          answer: M / (pi * A)
          decimals: 2
          slips:
            - value: (R + r) / 2
              why: That is the middle of the arch at its top. Its two sides hang lower and pull the centroid down.
            - value: 4 * (R - r) / (3 * pi)
              why: That subtracts the centroids of the two half disks. It is their moments that subtract.
            - value: 2 * M / (pi * R^2)
              why: That removes the hole from the moment but not from the area.
        verify: 'near(answer*pi*integrate(f(s) = s, r, R), integrate(g(s) = s^2, r, R)*integrate(q(t) = sin(t), 0, pi))'
        steps:
          - title: Find the moment of a whole half disk
            text: |
              The region is one half disk minus another. For radius $a$, squaring the top curve removes its root.
              $$\int_{-a}^{a} \frac{a^2 - x^2}{2}\,dx = \frac{2a^3}{3}$$
          - title: Take the hole out of the moment and the area
            text: |
              Both are integrals over the region, so both subtract.
              $$M = \tfrac23(@{R^3} - @{r^3}) = @{frac(M)}$$
              $$A = \frac{\pi}{2}(@{R^2} - @{r^2}) = @{pifrac(A)}$$
          - title: Divide the moment by the area
            text: |
              $$\bar{y} = \frac{@{2 * (R^3 - r^3)}}{3 \times @{A}\pi} \approx @{fix(M / (pi * A), 2)}$$
              The centroid is on the $y$-axis by symmetry, and this height puts it @{M / (pi * A) < r ? "in the hole, outside the region itself" : "within the arch, near its inner edge"}.
        takeaway: For a region with a hole, subtract moments and subtract areas, and divide only at the end.
      - id: trapezoidal-dam
        title: The force on a tapered dam
        skill: 3
        kind: chain
        variants:
          - {a: 10, m: 2, H: 8, d: 6}
          - {a: 12, m: 3, H: 6, d: 4}
          - {a: 8, m: 2, H: 12, d: 9}
        let:
          b: a + m * H
          J: a * d^2 / 2 + m * d^3 / 6
        prompt: |
          The vertical face of a dam is a trapezoid @{H} m tall, @{a} m wide at the bottom and @{b} m wide at the top. The water behind it is @{d} m deep and weighs 9.8 kN/m³. Ignoring air pressure, find its force on the dam.
        figures:
          - alt: A trapezoid is @{a} m wide at the bottom, @{b} m wide at the top and @{H} m tall. Its lower @{d} m are shaded as water.
            diagram: |
              height 150
              polygon -@{a / 2},0 @{a / 2},0 @{(a + m * d) / 2},@{d} -@{(a + m * d) / 2},@{d} blue fill
              polygon -@{a / 2},0 @{a / 2},0 @{b / 2},@{H} -@{b / 2},@{H} "@{a} m" "" "@{b} m" ""
              dim -@{b / 2},0 -@{b / 2},@{H} "@{H} m" left
              dim @{b / 2},0 @{b / 2},@{d} "@{d} m" right
        number:
          answer: 9.8 * J
          decimals: 0
          unit: kN
          slips:
            - value: 9.8 * (a * d^2 / 2 + m * d^3 / 3)
              why: That uses the height above the bottom as the depth, which puts the greatest pressure on the widest strips.
            - value: 9.8 * (a * H^2 / 2 + m * H^3 / 6)
              why: That fills the reservoir to the top of the dam.
            - value: 9.8 * (a + m * d / 2) * d^2 / 2
              why: That applies the pressure at half depth to the whole wet area, but more of that area lies above half depth.
        verify: 'near(answer, integrate(f(u) = 9.8*u*(a + m*(d - u)), 0, d))'
        steps:
          - title: Write a strip's length in terms of its height
            text: |
              Measure $y$ up from the bottom. The dam widens by @{b - a} m over @{H} m of height, or @{m} m per meter.
              $$L(y) = @{a} + @{m}y$$
          - title: Multiply by the strip's depth
            text: |
              The surface is at $y = @{d}$, so the depth is $@{d} - y$.
              $$\begin{aligned} &(@{d} - y)(@{a} + @{m}y) \\ &= @{lincomb([a * d, m * d - a, -m], ["", "y", "y^2"])} \end{aligned}$$
          - title: Integrate over the wet part
            text: |
              Above $y = @{d}$ there is no water to push.
              $$\Big[@{lincomb([a * d, (m * d - a) / 2, frac(-m, 3)], ["y", "y^2", "y^3"])}\Big]_0^{@{d}} = @{J}$$
              With the water's weight, $F = 9.8 \times @{J} \approx @{fix(9.8 * J, 0)}$ kN.
        takeaway: If the coordinate runs up from the bottom, the depth is the water level minus that coordinate.
  - id: separable-models
    title: Growth, Decay and Draining
    cards:
      - title: Separate the variables
        text: |
          Put everything with $y$ on the side of $dy$, everything with $t$ on the other, and integrate. For $dy/dt = ky$ this gives $\ln|y| = kt + C$, so $y = y_0e^{kt}$.

          The same works when a quantity approaches a level. For $dy/dt = 6 - 2y$,
          $$\frac{dy}{y - 3} = -2\,dt$$
          so $y - 3 = Ae^{-2t}$, and the starting value fixes $A$. It is the **gap** from 3 that decays exponentially.
      - title: Rate in minus rate out
        text: |
          To model an amount $y$ dissolved in a well-stirred tank, multiply each flow by its concentration. The outflow has the tank's own concentration, which is $y$ divided by the volume.

          Suppose brine with 0.5 kg/L enters a 40 L tank at 2 L/min, and the mixture leaves at the same rate. In kilograms per minute,
          $$\frac{dy}{dt} = 1 - \frac{2y}{40}$$
          The amount approaches 20 kg, where the two rates balance.
      - title: Torricelli's law
        text: |
          Water of depth $h$ leaves a hole in the bottom of a tank at the ideal speed $\sqrt{2gh}$. If the hole has area $a$ and the water's surface has area $A(h)$, the volume lost can be written in two ways.
          $$A(h)\,\frac{dh}{dt} = -a\sqrt{2gh}$$
          Suppose this simplifies to $dh/dt = -0.1\sqrt{h}$, with $h(0) = 4$. Separating gives $2\sqrt{h} = 4 - 0.1t$, so the tank is empty at $t = 40$.
    problems:
      - id: culture-with-fading-growth
        title: Growth that slows with time
        skill: 5
        variants:
          - {P: 50, k: 0.6, c: 0.2}
          - {P: 20, k: 0.8, c: 0.4}
          - {P: 30, k: 0.75, c: 0.5}
        let:
          Q: round(k / c, 6)
        prompt: |
          A cell culture has mass $m = @{P}$ mg at $t = 0$. As it ages, its growth follows
          $$\frac{dm}{dt} = @{k}e^{-@{c}t}\,m$$
          What mass does it approach in the long run?
        number:
          answer: P * exp(Q)
          decimals: 0
          unit: mg
          slips:
            - value: P * (1 + Q)
              why: That holds $m$ at @{P} on the right side. The new cells grow too.
            - value: P * exp(k)
              why: That integrates the exponential without dividing by @{c}.
        verify: 'near(answer, ode(f(t, y) = k*exp(-c*t)*y, 0, P, 12/c), 1e-3)'
        steps:
          - title: Separate the variables
            text: |
              The right side is a function of $t$ times $m$, so divide by $m$.
              $$\frac{dm}{m} = @{k}e^{-@{c}t}\,dt$$
          - title: Integrate from the start
            text: |
              The mass runs from @{P} to $m$ as the time runs from 0 to $t$, and $@{k}/@{c} = @{Q}$.
              $$\ln\frac{m}{@{P}} = @{Q}(1 - e^{-@{c}t})$$
          - title: Let the time grow
            text: |
              The right side approaches @{Q}, so the mass approaches
              $$@{P}e^{@{Q}} \approx @{fix(P * exp(Q), 0)}\ \text{mg}$$
        takeaway: When a relative growth rate varies, its integral takes the place of $kt$ in the exponent.
      - id: cooling-to-target
        title: Waiting for soup to cool
        skill: 5
        kind: chain
        variants:
          - {R: 20, A: 90, B: 70, s: 10, C: 45}
          - {R: 22, A: 94, B: 76, s: 8, C: 40}
          - {R: 5, A: 85, B: 65, s: 12, C: 15}
        let:
          k: log((A - R) / (B - R)) / s
          T: log((A - R) / (C - R)) / k
        prompt: |
          Soup at @{A} °C is left in air at a steady @{R} °C. It cools at a rate proportional to the difference between its temperature and the air's, and is at @{B} °C after @{s} minutes. How long after the start does it reach @{C} °C?
        number:
          answer: T
          decimals: 1
          unit: min
          slips:
            - value: s * (A - C) / (A - B)
              why: That keeps the early rate of cooling. The rate falls as the soup nears the air's temperature.
            - value: s * log(A / C) / log(A / B)
              why: That lets the temperature itself decay toward 0 °C. It is the gap above @{R} °C that decays.
        verify: 'near(answer/s, integrate(f(u) = 1/(u - R), C, A)/integrate(g(u) = 1/(u - R), B, A))'
        steps:
          - title: Write the model and separate it
            text: |
              The statement says $dT/dt = -k(T - @{R})$. Divide by the gap and integrate, starting from a gap of @{A - R} degrees.
              $$\ln\frac{T - @{R}}{@{A - R}} = -kt$$
          - title: Find the constant from the measurement
            text: |
              After @{s} minutes the gap is @{B - R} degrees. Per minute,
              $$k = \frac{\ln(@{A - R}/@{B - R})}{@{s}} \approx @{sig(k, 4)}$$
          - title: Solve for the time at the target
            text: |
              At @{C} °C the gap is @{C - R} degrees.
              $$t \approx \frac{\ln(@{A - R}/@{C - R})}{@{sig(k, 4)}} \approx @{fix(T, 1)}\ \text{min}$$
        takeaway: In a cooling problem, subtract the surrounding temperature from every reading before taking ratios.
      - id: barrel-from-two-depths
        title: When a leaking barrel runs dry
        skill: 6
        variants:
          - {p: 10, q: 8, s: 6}
          - {p: 9, q: 6, s: 15}
          - {p: 12, q: 9, s: 7}
        let:
          c: (p - q) / s
        prompt: |
          Water leaks from the bottom of an upright cylindrical barrel, so that its depth obeys $dh/dt = -k\sqrt{h}$. The depth falls from @{p^2} cm to @{q^2} cm in @{s} minutes. How long after the start is the barrel empty?
        choice:
          show: '@{fix(it, 1)} min'
          right: {value: s * p / (p - q)}
          wrong:
            - value: s * p^2 / (p^2 - q^2)
              why: That lets the depth fall at a steady rate. The leak slows as the water gets shallower.
            - value: s * q / (p - q)
              why: That is the time left after the second reading. The first @{s} minutes count too.
            - value: Infinity
              text: It never quite empties
              why: That would be so if the rate were proportional to $h$. With $\sqrt{h}$, the depth reaches zero in a finite time.
        verify: 'abs(answer/s - integrate(f(u) = 1/sqrt(u), 0, p^2)/integrate(g(u) = 1/sqrt(u), q^2, p^2)) < 1e-3'
        steps:
          - title: Separate and integrate
            text: |
              From $h^{-1/2}\,dh = -k\,dt$ we get $2\sqrt{h} = C - kt$. So it is the **square root** of the depth that falls at a steady rate.
          - title: Find that rate from the two readings
            text: |
              The root drops from @{p} to @{q} in @{s} minutes.
              $$\sqrt{h} = @{p} - @{frac(c)}t$$
          - title: Find when the depth is zero
            text: |
              The root must drop by the whole @{p}.
              $$t = @{p} \div @{frac(c)} = @{s * p / (p - q)}\ \text{min}$$
        takeaway: In a draining tank with vertical walls, the square root of the depth is a linear function of time.
      - id: brine-reaches-amount
        title: Salt building up in a tank
        skill: 5
        kind: chain
        variants:
          - {V: 200, q: 5, c: 0.2, A: 10, B: 30}
          - {V: 500, q: 10, c: 0.1, A: 5, B: 40}
          - {V: 300, q: 15, c: 0.2, A: 12, B: 48}
        let:
          M: round(c * V)
          D: V / q
          T: D * log((M - A) / (M - B))
        prompt: |
          A well-stirred tank holds @{V} L of brine containing @{A} kg of salt. Brine with @{c} kg of salt per liter flows in at @{q} L/min, and the mixture drains at the same rate. When does the tank contain @{B} kg of salt?
        number:
          answer: T
          decimals: 1
          unit: min
          slips:
            - value: (B - A) / (c * q)
              why: That counts the salt flowing in but none flowing out.
            - value: D * log(M / (M - B))
              why: That starts from fresh water. The tank already holds @{A} kg.
        verify: 'near(ode(f(t, y) = c*q - q*y/V, 0, A, answer), B, 1e-5)'
        steps:
          - title: Write the rate in minus the rate out
            text: |
              Let $y$ be the salt in kilograms. It enters at $@{c} \times @{q} = @{round(c * q, 6)}$ kg/min, and each of the @{q} liters leaving per minute carries $y/@{V}$ kg.
              $$\frac{dy}{dt} = @{round(c * q, 6)} - \frac{y}{@{D}} = \frac{@{M} - y}{@{D}}$$
          - title: Separate and integrate between the two amounts
            text: |
              Solving for $dt$ gives the time directly.
              $$\begin{aligned} t &= \int_{@{A}}^{@{B}} \frac{@{D}\,dy}{@{M} - y} \\ &= \Big[-@{D}\ln(@{M} - y)\Big]_{@{A}}^{@{B}} \end{aligned}$$
          - title: Combine the logarithms
            text: |
              The shortfall from @{M} kg shrinks from @{M - A} kg to @{M - B} kg.
              $$t = @{D}\ln\left(\frac{@{M - A}}{@{M - B}}\right) \approx @{fix(T, 1)}\ \text{min}$$
        takeaway: The outflow of a stirred tank carries the tank's current concentration, so its rate depends on the unknown.
      - id: draining-funnel
        title: How long a cone takes to drain
        skill: 6
        kind: chain
        variants:
          - {R: 0.5, H: 1, a: 0.0004}
          - {R: 1, H: 2, a: 0.002}
          - {R: 1, H: 4, a: 0.001}
        let:
          m: (R / H)^2
          Q: a * sqrt(19.6)
          T: 0.4 * pi * m * H^2.5 / Q
        prompt: |
          A full conical tank stands point down. It is @{H} m deep, with a top radius of @{R} m. Water leaves through a hole of area @{a} m² at the point, at the speed $\sqrt{2gh}$, where $h$ is the depth and $g = 9.8$ m/s². How long does the tank take to empty?
        figures:
          - alt: A side view of a cone, point down, @{H} m deep with a top radius of @{R} m. Partway through draining, the water has depth h.
            diagram: |
              height 170
              polygon 0,0 @{R}*0.6,@{H}*0.6 -@{R}*0.6,@{H}*0.6 blue fill
              polygon 0,0 @{R},@{H} -@{R},@{H}
              dim 0,@{H} @{R},@{H} "@{R} m" above
              dim -@{R},0 -@{R},@{H} "@{H} m" left
              dim @{R},0 @{R},@{H}*0.6 "h" right
        number:
          answer: T
          decimals: 0
          unit: s
          slips:
            - value: 5 * T
              why: That keeps the surface at its full area, as in a cylinder. In a cone it shrinks with the depth.
            - value: 5 * T / 6
              why: That divides the volume by the starting flow. The flow slows as the depth falls.
        verify: 'V = pi*R^2*H/3; near(answer, integrate(f(v) = 1/(a*sqrt(19.6*H*cbrt(v/V))), 0, V), 1e-4)'
        steps:
          - title: Find the surface area at any depth
            text: |
              By similar triangles, the surface has radius $@{R / H}h$.
              $$A(h) = @{m}\pi h^2$$
          - title: Balance the volume lost with the outflow
            text: |
              The outflow is the hole's area times the speed, and $@{a}\sqrt{19.6} \approx @{sig(Q, 4)}$.
              $$@{m}\pi h^2\,\frac{dh}{dt} = -@{sig(Q, 4)}\sqrt{h}$$
          - title: Separate the variables
            text: |
              Dividing by $\sqrt{h}$ leaves the power $3/2$.
              $$dt = -\frac{@{m}\pi}{@{sig(Q, 4)}}\,h^{3/2}\,dh$$
          - title: Integrate from full to empty
            text: |
              The depth runs from @{H} down to 0, which cancels the minus sign.
              $$\frac{@{m}\pi}{@{sig(Q, 4)}} \cdot \frac25 \cdot @{H}^{5/2} \approx @{fix(T, 0)}\ \text{s}$$
        takeaway: A tank's shape enters the draining equation only through the area of the water's surface.
