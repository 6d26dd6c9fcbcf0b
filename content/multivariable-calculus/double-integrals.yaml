skills:
  - Evaluate a double integral over a rectangle
  - Set up limits for a region bounded by lines and curves
  - Reverse the order of integration
  - Integrate in polar coordinates
  - Find the volume between two surfaces
  - Find the mass and center of mass of a plate
lessons:
  - id: iterated-integrals
    title: Integrating Over a Region
    cards:
      - title: One variable at a time
        text: |
          A double integral adds up $f\,dA$ over a region. Work from the inside out, holding the outer variable constant in the inner integral. For $f = xy^2$ with $0 \le x \le 2$ and $0 \le y \le 3$, the inner integral in $y$ is $9x$, so the total is
          $$\int_0^2 9x\,dx = 18$$
          Dividing by the area gives the **average value**, here $18/6 = 3$. For a continuous function, both orders give the same result, but one may be much easier.
      - title: Sweep the region with a strip
        text: |
          The inner limits are the two ends of one strip, and may depend on the outer variable. The outer limits are constants that mark the first and last strips.

          In this region, a vertical strip runs from $y = x^2$ up to $y = 2 - x$. The curves meet at $x = -2$ and $x = 1$.
          $$\int_{-2}^{1}\int_{x^2}^{2 - x} f\,dy\,dx$$
          Horizontal strips would need two integrals, since their right ends change curves at $y = 1$. Split a region wherever its boundary or the integrand changes formula.
        figures:
          - alt: The region between the parabola y = x² and the line y = 2 − x is shaded, with one vertical strip marked.
            plot: |
              x -3..2 "x" step=1
              y 0..5 "y" bare
              axes height=130 nogrid
              shade 2 - x, x^2 on=-2..1
              fn x^2 blue
              fn 2 - x blue
              line -0.8,0.64 -0.8,2.8 orange thick
    problems:
      - id: average-on-rectangle
        title: An average over a rectangle
        skill: 1
        variants:
          - {a: 3, b: 5}
          - {a: 6, b: 3}
          - {a: 3, b: 7}
        let:
          J: (b^2 - 1) / 2
          I: J * a^3 / 3
        prompt: |
          Find the average value of $f(x, y) = x^2y$ over the rectangle $0 \le x \le @{a}$, $1 \le y \le @{b}$.
        number:
          answer: I / (a * (b - 1))
          slips:
            - value: I
              why: That is the integral, which still has to be divided by the area.
            - value: a^2 * (1 + b) / 8
              why: That is the value at the center. The average of $x^2$ is more than the square of the average $x$.
            - value: I / (a * b)
              why: That takes the rectangle's height as @{b}, but it starts at $y = 1$.
        verify: 'near(answer, sumOf(s(j) = sumOf(r(m) = (a*(j - 0.5)/60)^2*(1 + (b - 1)*(m - 0.5)/10), 1, 10), 1, 60)/600, 1e-3)'
        steps:
          - title: Integrate along one vertical strip
            text: |
              On the strip, $x^2$ is a constant factor.
              $$x^2\left[\frac{y^2}{2}\right]_1^{@{b}} = @{J}x^2$$
          - title: Add the strips
            text: |
              They run from $x = 0$ to $x = @{a}$.
              $$@{J}\left[\frac{x^3}{3}\right]_0^{@{a}} = @{I}$$
          - title: Spread the total over the area
            text: |
              The rectangle is @{a} wide and @{b - 1} tall.
              $$\frac{@{I}}{@{a} \times @{b - 1}} = @{I / (a * (b - 1))}$$
        takeaway: A function's average over a region is its integral divided by the area, and is seldom its value at the center.
      - id: easier-order-on-rectangle
        title: A quotient over a rectangle
        skill: 1
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 2}
          - {a: 4, b: 2}
        prompt: |
          Let $R$ be the rectangle $0 \le x \le @{a}$, $0 \le y \le @{b}$. Evaluate
          $$\iint_R \frac{x}{(1 + xy)^2}\,dA$$
        number:
          answer: a - log(1 + a * b) / b
          decimals: 3
          slips:
            - value: a - log(1 + a * b)
              why: That integrates $1/(1 + @{b}x)$ without dividing by @{b}.
            - value: b - log(1 + a * b) / a
              why: That attaches each pair of limits to the wrong variable.
        verify: 'near(answer, integrate(f(v) = integrate(g(u) = u/(1 + u*v)^2, 0, a), 0, b), 1e-5)'
        steps:
          - title: Decide which variable to integrate first
            text: |
              The $x$ on top is the derivative of $1 + xy$ with respect to $y$. So starting with $y$ is a simple substitution.
          - title: Do the inner integral
            text: |
              The lower limit does not give zero here.
              $$\left[-\frac{1}{1 + xy}\right]_{y=0}^{y=@{b}} = 1 - \frac{1}{1 + @{b}x}$$
          - title: Do the outer integral
            text: |
              The antiderivative is $x - \tfrac{1}{@{b}}\ln(1 + @{b}x)$, which is zero at $x = 0$.
              $$@{a} - \frac{\ln(@{1 + a * b})}{@{b}} \approx @{fix(a - log(1 + a * b) / b, 3)}$$
        takeaway: Start with the variable for which the integrand already contains the inner derivative.
      - id: limits-for-sideways-region
        title: Limits between a parabola and a line
        skill: 2
        variants:
          - {p: 1, q: 2}
          - {p: 2, q: 3}
          - {p: 1, q: 3}
        let:
          m: q - p
          c: p * q
        prompt: |
          A region is enclosed by $x = y^2$ and $x = @{poly([m, c], "y")}$. Which integral equals the integral of $f$ over this region, for every continuous $f$?
        figures:
          - alt: A parabola opens to the right from the origin. A rising line cuts it once below the x-axis and once above, closing off a shaded region.
            plot: |
              x 0..@{1.25 * q^2} "x" bare
              y @{-p - 1}..@{q + 0.5} "y" bare
              axes height=140 nogrid
              shade sqrt(x), max(-sqrt(x), (x - @{c})/@{m}) on=0..@{q^2}
              param t^2, t on=@{-p - 1}..@{q + 0.5} blue
              fn (x - @{c})/@{m} orange
        choice:
          right: {value: '[-p, q, 1, 1]', text: '$\int_{-@{p}}^{@{q}}\int_{y^2}^{@{poly([m, c], "y")}} f\,dx\,dy$'}
          wrong:
            - value: '[-p, q, -1, -1]'
              text: $\int_{-@{p}}^{@{q}}\int_{@{poly([m, c], "y")}}^{y^2} f\,dx\,dy$
              why: That runs each strip from right to left, which reverses the sign.
            - value: '[0, q, 1, 1]'
              text: $\int_{0}^{@{q}}\int_{y^2}^{@{poly([m, c], "y")}} f\,dx\,dy$
              why: That starts at the vertex, and misses the part below the $x$-axis.
            - value: '[p^2, q^2, 1, 1]'
              text: $\int_{@{p^2}}^{@{q^2}}\int_{y^2}^{@{poly([m, c], "y")}} f\,dx\,dy$
              why: Those outer limits are the $x$-coordinates of the crossings, but the outer variable is $y$.
        verify: 'near(integrate(g(v) = answer[3]*((q - p)*v + p*q) - answer[4]*v^2, answer[1], answer[2]), integrate(h(u) = 2*sqrt(u), 0, p^2) + integrate(w(u) = sqrt(u) - (u - p*q)/(q - p), p^2, q^2), 1e-4)'
        steps:
          - title: Find where the boundaries cross
            text: |
              Setting the two values of $x$ equal and factoring gives
              $$(y + @{p})(y - @{q}) = 0$$
              So the region reaches from $y = -@{p}$ up to $y = @{q}$.
          - title: Find the two ends of a horizontal strip
            text: |
              Test $y = 0$. The parabola is at $x = 0$ and the line is at $x = @{c}$, so each strip starts on the parabola and ends on the line.
          - title: Put the strip inside and the sweep outside
            text: |
              The limits that contain $y$ must belong to the inner integral.
              $$\int_{-@{p}}^{@{q}}\int_{y^2}^{@{poly([m, c], "y")}} f\,dx\,dy$$
        takeaway: The inner limits run from curve to curve, and the outer limits from number to number.
      - id: square-over-leaning-triangle
        title: An integral over a leaning triangle
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 4, h: 3}
          - {a: 4, b: 9, h: 2}
          - {a: 1, b: 6, h: 4}
        prompt: |
          Find $\iint_T y^2\,dA$, where $T$ is the triangle with corners $(0, 0)$, $(@{b}, 0)$ and $(@{a}, @{h})$.
        figures:
          - alt: A shaded triangle has its base on the x-axis from 0 to @{b}, and its apex at (@{a}, @{h}).
            plot: |
              x 0..@{b + 1} "x" step=1
              y 0..@{h + 1} "y" step=1
              axes height=120
              polygon 0,0 @{b},0 @{a},@{h} blue fill
        number:
          answer: b * h^3 / 12
          slips:
            - value: b * h^3 / 3
              why: That uses constant limits for both variables, which covers the surrounding rectangle.
            - value: b * h^3 / 6
              why: That halves the integral over the surrounding rectangle, but the triangle is narrow where $y^2$ is large.
        verify: 'near(answer, integrate(f(u) = (h*u/a)^3/3, 0, a) + integrate(g(u) = (h*(b - u)/(b - a))^3/3, a, b))'
        steps:
          - title: Choose strips that need only one integral
            text: |
              Vertical strips change their top edge at the apex. Horizontal ones always run between the same two sides.
              $$@{frac(a, h)}y \le x \le @{b} - @{coef(frac(b - a, h), "y")}$$
          - title: Integrate across a strip
            text: |
              The integrand has no $x$, so it is just multiplied by the strip's length.
              $$y^2\left(@{b} - @{frac(b, h)}y\right)$$
          - title: Sweep from the base to the apex
            text: |
              Multiply out, and integrate from 0 to @{h}.
              $$\begin{aligned} &\left[\frac{@{b}y^3}{3} - \frac{@{b}y^4}{@{4 * h}}\right]_0^{@{h}} \\ &= @{b * h^3 / 3} - @{b * h^3 / 4} = @{b * h^3 / 12} \end{aligned}$$
        takeaway: Slice in the direction in which every strip has the same two boundaries.
      - id: larger-of-two-coordinates
        title: The larger of two coordinates
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 4}
          - {a: 3, b: 6}
          - {a: 6, b: 8}
        prompt: |
          Let $f(x, y)$ be the larger of $x$ and $y$. Integrate $f$ over the rectangle $0 \le x \le @{a}$, $0 \le y \le @{b}$.
        number:
          answer: a^3 / 6 + a * b^2 / 2
          slips:
            - value: a * b^2 / 2
              why: That takes $y$ to be the larger everywhere. Below the line $y = x$, it is the smaller.
            - value: a^2 * b / 2 - a^3 / 6
              why: That swaps the two pieces, which integrates the smaller coordinate.
        verify: 'near(answer, integrate(f(t) = a*b - t^2, 0, a) + integrate(g(t) = a*b - a*t, a, b))'
        steps:
          - title: Find where the integrand changes formula
            text: |
              Below the line $y = x$ it is $x$, and above that line it is $y$. Since $@{a} < @{b}$, every vertical strip crosses the line.
            figures:
              - alt: The line y = x cuts a triangle from the lower right of the rectangle. There f equals x, and elsewhere it equals y.
                plot: |
                  x 0..@{1.5 * a} "x" ticks=@{a}
                  y 0..@{b + 1} "y" ticks=@{a},@{b}
                  axes height=130 nogrid
                  polygon 0,0 @{a},0 @{a},@{a} "f = x" orange fill
                  polygon 0,0 @{a},@{a} @{a},@{b} 0,@{b} "f = y" blue fill
          - title: Integrate one strip in two parts
            text: |
              The switch happens at $y = x$.
              $$\begin{aligned} &\int_0^x x\,dy + \int_x^{@{b}} y\,dy \\ &= x^2 + \frac{@{b^2} - x^2}{2} \end{aligned}$$
          - title: Add the strips
            text: |
              A strip's total simplifies to $x^2/2 + @{b^2 / 2}$.
              $$\left[\frac{x^3}{6} + @{b^2 / 2}x\right]_0^{@{a}} = @{a^3 / 6 + a * b^2 / 2}$$
        takeaway: A maximum or an absolute value in an integrand splits the region along the curve where its cases meet.
  - id: new-order-and-polar
    title: Changing Order and Going Polar
    cards:
      - title: Reverse the order by redrawing
        text: |
          Limits cannot simply be swapped. Read them as inequalities, sketch the region, and describe it again with strips in the other direction.
          $$\int_0^1\int_x^1 e^{y^2}\,dy\,dx$$
          Here the inner integral has no elementary formula. But the region is the triangle $0 \le x \le y \le 1$, in which a horizontal strip runs from $x = 0$ to $x = y$. Integrating in $x$ first supplies a factor of $y$.
          $$\int_0^1 ye^{y^2}\,dy = \frac{e - 1}{2}$$
      - title: Polar patches grow with the radius
        text: |
          For round regions, put $x = r\cos\theta$ and $y = r\sin\theta$. A small patch has the sides $dr$ and $r\,d\theta$, so
          $$dA = r\,dr\,d\theta$$
          The inner limits say where a ray from the origin enters and leaves the region, and may depend on $\theta$.

          For $e^{x^2 + y^2}$ over the unit disk, the extra $r$ is just what a substitution needs.
          $$\int_0^{2\pi}\int_0^1 e^{r^2}r\,dr\,d\theta = \pi(e - 1)$$
        figures:
          - alt: Two nearby rays from the origin and two arcs enclose a small patch, with sides dr and r dθ.
            diagram: |
              height 120
              line 0,0 6<10 gray dashed
              line 0,0 6<26 gray dashed
              polygon 4.6<10 6<10 6<14 6<18 6<22 6<26 4.6<26 4.6<22 4.6<18 4.6<14 orange fill
              text 5.3,0.5 "dr"
              text 6.5,2 "r dθ"
              point 0,0
    problems:
      - id: four-reversals
        title: Four regions described both ways
        skill: 3
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Each integral in the order $dy\,dx$ has the outer limits $0 \le x \le @{a}$. Reversed, each has the outer limits $0 \le y \le @{a^2}$. Match the old inner limits to the new ones.
        match:
          - left: $0 \le y \le x^2$
            right: $\sqrt{y} \le x \le @{a}$
            why: Points below this rising parabola are to the right of it.
          - left: $x^2 \le y \le @{a^2}$
            right: $0 \le x \le \sqrt{y}$
            why: Points above the parabola are between it and the $y$-axis.
          - left: $x^2 \le y \le @{a}x$
            right: $y/@{a} \le x \le \sqrt{y}$
            why: The line is the top of this sliver, and so is its left side.
          - left: $@{a}x \le y \le @{a^2}$
            right: $0 \le x \le y/@{a}$
            why: Points above the line are to its left.
        steps:
          - title: Solve the boundary curves for the other variable
            text: |
              The parabola is $x = \sqrt{y}$ and the line is $x = y/@{a}$. Both run from the origin to $(@{a}, @{a^2})$.
            figures:
              - alt: A line and a parabola join opposite corners of a rectangle, with the parabola below the line.
                plot: |
                  x 0..@{1.5 * a} "x" ticks=@{a}
                  y 0..@{a^2 + 1} "y" ticks=@{a^2}
                  axes height=130 nogrid
                  line @{a},0 @{a},@{a^2} 0,@{a^2} gray dashed
                  fn x^2 on=0..@{a} blue
                  fn @{a}*x on=0..@{a} orange
          - title: Turn each inequality around
            text: |
              The curves rise, so being below one means being to its right.
              $$\begin{aligned} y \le x^2 &\iff x \ge \sqrt{y} \\ y \le @{a}x &\iff x \ge y/@{a} \end{aligned}$$
              Being above one means being to its left.
          - title: Supply any missing end
            text: |
              Where a region has only one of these curves, the strip's other end comes from the old outer limits, $x = 0$ on the left or $x = @{a}$ on the right.
        takeaway: A rising curve that was an upper limit in $y$ becomes a lower limit in $x$.
      - id: height-over-ring-sector
        title: An integral over part of a ring
        skill: 4
        variants:
          - {a: 1, b: 4}
          - {a: 2, b: 5}
          - {a: 3, b: 6}
        let:
          J: (b^3 - a^3) / 3
        prompt: |
          Find $\iint_R y\,dA$, where $R$ is the region with $@{a^2} \le x^2 + y^2 \le @{b^2}$ and $0 \le x \le y$.
        figures:
          - alt: The part of a ring between the line y = x and the positive y-axis is shaded.
            plot: |
              x @{-0.5 * b}..@{1.5 * b} "x" bare
              y 0..@{1.125 * b} "y" bare
              axes equal nogrid
              shade sqrt(@{b^2} - x^2), max(x, sqrt(max(0, @{a^2} - x^2))) on=0..@{b}/sqrt(2) blue
              polar @{a} on=0..pi/2 blue
              polar @{b} on=0..pi/2 blue
              line 0,0 @{b},@{b} dashed gray
        number:
          answer: J / sqrt(2)
          decimals: 2
          slips:
            - value: (b^2 - a^2) / sqrt(8)
              why: That leaves the factor $r$ out of the area element.
            - value: J * (1 - 1 / sqrt(2))
              why: That sweeps from 0 to $\pi/4$, which is the side of the line where $y \le x$.
        verify: 'near(answer, integrate(f(u) = (b^2 - a^2)/2, 0, a/sqrt(2)) + integrate(g(u) = (b^2 - 2*u^2)/2, a/sqrt(2), b/sqrt(2)))'
        steps:
          - title: Describe the region by radius and angle
            text: |
              The circles give $@{a} \le r \le @{b}$. The region runs from the line $y = x$ to the $y$-axis, so $\pi/4 \le \theta \le \pi/2$.
          - title: Convert the integrand and the area element
            text: |
              One factor of $r$ comes from $y = r\sin\theta$, and another from $dA$.
              $$\int_{\pi/4}^{\pi/2}\int_{@{a}}^{@{b}} r^2\sin\theta\,dr\,d\theta$$
          - title: Integrate the two factors separately
            text: |
              All the limits are constants. The sine integrates to $\cos(\pi/4) - \cos(\pi/2)$.
              $$\frac{@{b^3} - @{a^3}}{3} \cdot \frac{\sqrt{2}}{2} \approx @{fix(J / sqrt(2), 2)}$$
        takeaway: A sector of a ring is a rectangle in polar coordinates.
      - id: stubborn-inner-integral
        title: An inner integral that resists
        skill: 3
        kind: chain
        variants:
          - {b: 2, c: 1}
          - {b: 3, c: 9}
          - {b: 4, c: 36}
        let:
          U: sqrt(b^3 + c)
        prompt: |
          What is the value of this integral?
          $$\int_0^{@{b^2}}\int_{\sqrt{y}}^{@{b}} \frac{dx\,dy}{\sqrt{x^3 + @{c}}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * (U - sqrt(c)) / 3}
          wrong:
            - value: 2 * (U - sqrt(c))
              why: That replaces $x^2\,dx$ by $du$, where it is a third of $du$.
            - value: (U - sqrt(c)) / 3
              why: That integrates $u^{-1/2}$ as $\sqrt{u}$, without the factor 2.
            - value: 2 * U / 3
              why: That drops the lower limit, where $x^3 + @{c}$ is not zero.
        verify: 'near(answer, integrate(f(s) = 2*s*integrate(g(u) = 1/sqrt(u^3 + c), s, b), 0, b), 1e-5)'
        steps:
          - title: Read the region from the limits
            text: |
              The integrand has no elementary antiderivative in $x$, so try the other order. The condition $\sqrt{y} \le x$ means $y \le x^2$. The region lies under that parabola, for $0 \le x \le @{b}$.
          - title: Integrate in y first
            text: |
              The integrand is constant on a vertical strip, so it is multiplied by the strip's height $x^2$.
              $$\int_0^{@{b}} \frac{x^2}{\sqrt{x^3 + @{c}}}\,dx$$
          - title: Use the new factor in a substitution
            text: |
              With $u = x^3 + @{c}$, we have $x^2\,dx = \tfrac13\,du$.
              $$\frac13\Big[2\sqrt{u}\Big]_{@{c}}^{@{U^2}} = \frac23(@{U} - @{sqrt(c)}) = @{frac(2 * (U - sqrt(c)), 3)}$$
        takeaway: Reversing the order can supply the very factor that a substitution was missing.
      - id: two-integrals-as-one
        title: Two integrals written as one
        skill: 3
        kind: chain
        variants:
          - {a: 2, m: 2}
          - {a: 3, m: 2}
          - {a: 2, m: 3}
        let:
          b: a * (m + 1)
        prompt: |
          Which single integral equals this sum for every continuous $f$?
          $$\begin{aligned} &\int_0^{@{a}}\int_0^{x} f\,dy\,dx \\ &+ \int_{@{a}}^{@{b}}\int_0^{(@{b} - x)/@{m}} f\,dy\,dx \end{aligned}$$
        choice:
          right: {value: '[a, 1, b, -m]', text: '$\int_0^{@{a}}\int_{y}^{@{b} - @{m}y} f\,dx\,dy$'}
          wrong:
            - value: '[a, 1, b/m, -1/m]'
              text: $\int_0^{@{a}}\int_{y}^{(@{b} - y)/@{m}} f\,dx\,dy$
              why: That renames the variable in the right edge's equation instead of solving it for $x$.
            - value: '[b, 1, b, -m]'
              text: $\int_0^{@{b}}\int_{y}^{@{b} - @{m}y} f\,dx\,dy$
              why: That keeps the range of $x$ as the outer limits. The region is only @{a} tall.
            - value: '[a, 0, b, -m]'
              text: $\int_0^{@{a}}\int_{0}^{@{b} - @{m}y} f\,dx\,dy$
              why: That starts each strip on the $y$-axis, which adds a triangle above $y = x$.
        verify: 'B = a*(m + 1); near(integrate(g(v) = answer[3] + answer[4]*v - answer[2]*v, 0, answer[1]), integrate(h(u) = u, 0, a) + integrate(w(u) = (B - u)/m, a, B))'
        steps:
          - title: Sketch both regions together
            text: |
              One lies under a rising line and the other under a falling line. They share the edge $x = @{a}$, and make one triangle with its apex at $(@{a}, @{a})$.
            figures:
              - alt: Two right triangles share a vertical edge. A horizontal strip crosses both of them.
                plot: |
                  x 0..@{b + 1} "x" ticks=@{a},@{b}
                  y 0..@{a + 1} "y" ticks=@{a}
                  axes equal nogrid
                  polygon 0,0 @{a},0 @{a},@{a} blue fill
                  polygon @{a},0 @{b},0 @{a},@{a} green fill
                  line 1,1 @{b - m},1 orange thick
          - title: Find the ends of a horizontal strip
            text: |
              The left edge is $x = y$. On the right edge $@{m}y = @{b} - x$, so $x = @{b} - @{m}y$.
          - title: Sweep over the triangle's height
            text: |
              The strips run from the base to the apex, and none needs splitting.
              $$\int_0^{@{a}}\int_{y}^{@{b} - @{m}y} f\,dx\,dy$$
        takeaway: A corner that forces two integrals in one order may need only one in the other.
      - id: distance-over-offset-disk
        title: Distance from a point on the rim
        skill: 4
        kind: chain
        variants:
          - {a: 3}
          - {a: 2}
          - {a: 4}
        prompt: |
          Let $D$ be the disk $(x - @{a})^2 + y^2 \le @{a^2}$. Evaluate
          $$\iint_D \sqrt{x^2 + y^2}\,dA$$
        figures:
          - alt: A shaded disk is centered at (@{a}, 0) and touches the y-axis at the origin.
            plot: |
              x @{-a}..@{3.5 * a} "x" ticks=@{a}
              y @{-1.25 * a}..@{1.25 * a} "y" bare
              axes equal nogrid
              param @{a} + @{a}*cos(t), @{a}*sin(t) fill
        number:
          answer: 32 * a^3 / 9
          decimals: 1
          slips:
            - value: 2 * pi * a^3 / 3
              why: That uses $0 \le r \le @{a}$ at every angle, which is a disk centered at the origin.
            - value: pi * a^2
              why: That leaves the factor $r$ out of $dA$, and so finds only the area.
            - value: 16 * a^3 / 9
              why: That sweeps only from 0 to $\pi/2$, which is the upper half.
        verify: 'near(answer, sumOf(s(j) = sumOf(q(m) = a^3*((m - 0.5)/30)*abs(1 + ((m - 0.5)/30)*exp(1i*j*pi/20)), 1, 30), 1, 40)*pi/600, 2e-3)'
        steps:
          - title: Write the boundary in coordinates that suit the integrand
            text: |
              The integrand is simply $r$. Expanded, the circle is $x^2 + y^2 = @{2 * a}x$, or
              $$r = @{2 * a}\cos\theta$$
              The disk lies to the right of the $y$-axis, so $-\pi/2 \le \theta \le \pi/2$.
          - title: Integrate along one ray
            text: |
              The integrand and the area element each bring an $r$.
              $$\int_0^{@{2 * a}\cos\theta} r^2\,dr = \frac{@{8 * a^3}}{3}\cos^3\theta$$
          - title: Sweep the rays
            text: |
              With $u = \sin\theta$, the factor $\cos^3\theta\,d\theta$ becomes $(1 - u^2)\,du$. From $-1$ to 1, that integrates to $\tfrac43$.
              $$\frac{@{8 * a^3}}{3} \cdot \frac43 \approx @{fix(32 * a^3 / 9, 1)}$$
        takeaway: A disk with the origin on its rim is swept in half a turn, with an outer radius that depends on the angle.
  - id: volume-and-mass
    title: Volume, Mass and Balance
    cards:
      - title: Top minus bottom, over the shadow
        text: |
          A solid is a bundle of thin upright columns. Each has the volume of its height times $dA$, so
          $$V = \iint_D (z_\text{top} - z_\text{bottom})\,dA$$
          The region $D$ is the solid's shadow on the $xy$-plane. Where no wall is given, its edge lies where the two surfaces meet.

          The cone $z = r$ meets the dome $z = 2 - r^2$ at $r = 1$. Between them,
          $$V = 2\pi\int_0^1 (2 - r^2 - r)\,r\,dr = \frac{5\pi}{6}$$
      - title: A weighted average of position
        text: |
          If a plate has the density $\delta(x, y)$, in mass per unit area, its mass is $m = \iint \delta\,dA$. The **center of mass** averages each coordinate, with the density as the weight.
          $$\bar{x} = \frac{1}{m}\iint x\,\delta\,dA$$
          The formula for $\bar{y}$ has $y$ in place of $x$.

          On the square $0 \le x, y \le 1$ with $\delta = x$, the mass is $\tfrac12$ and the integral of $x\delta$ is $\tfrac13$. So $\bar{x} = \tfrac23$, toward the heavy side.
    problems:
      - id: mass-of-parabolic-plate
        title: The mass of an uneven plate
        skill: 6
        variants:
          - {b: 2, k: 3}
          - {b: 3, k: 5}
          - {b: 3, k: 2}
        prompt: |
          A plate fills the region $x^2 \le y \le @{b^2}$ with $x \ge 0$, in centimeters. Its density is $@{k}x^2$ g/cm². Find its mass.
        number:
          answer: 2 * k * b^5 / 15
          unit: g
          slips:
            - value: k * b^5 / 3
              why: That starts every strip at $y = 0$, which fills the whole surrounding rectangle.
            - value: k * b^5 / 5
              why: That runs each strip from $y = 0$ up to the parabola. The plate lies above the parabola.
        verify: 'near(answer, integrate(f(v) = integrate(g(u) = k*u^2, 0, sqrt(v)), 0, b^2), 1e-5)'
        steps:
          - title: Describe the plate with strips
            text: |
              The density is constant on a vertical strip, which runs from $y = x^2$ up to $y = @{b^2}$. The strips shrink to nothing at $x = @{b}$.
          - title: Weigh one strip
            text: |
              Integrating in $y$ multiplies the density by the strip's height.
              $$\int_{x^2}^{@{b^2}} @{k}x^2\,dy = @{k * b^2}x^2 - @{k}x^4$$
          - title: Add the strips
            text: |
              Grams per square centimeter, times square centimeters, give grams.
              $$\left[@{k * b^2 / 3}x^3 - \frac{@{k}x^5}{5}\right]_0^{@{b}} = @{2 * k * b^5 / 15}\ \text{g}$$
        takeaway: The shape of a plate goes into the limits, and its density goes into the integrand.
      - id: between-two-paraboloids
        title: Between a bowl and a dome
        skill: 5
        variants:
          - {k: 2, R: 2}
          - {k: 3, R: 2}
          - {k: 3, R: 3}
        let:
          H: (k + 1) * R^2
        prompt: |
          What is the volume enclosed between $z = @{k}(x^2 + y^2)$ and $z = @{H} - x^2 - y^2$?
        figures:
          - alt: A side view shows a bowl rising from the origin and a dome above it. The region between them is shaded.
            plot: |
              x @{-2 * R}..@{2 * R} "x" bare
              y 0..@{1.25 * H} "z" bare
              axes height=140 nogrid
              shade @{H} - x^2, @{k}*x^2 on=@{-R}..@{R}
              fn @{k}*x^2 blue
              fn @{H} - x^2 orange
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: H * R^2 / 2}
          wrong:
            - value: H^2 / 2
              why: That is everything between the dome and the $xy$-plane.
            - value: H * R^2 - R^4 / 2
              why: That uses the right shadow, but runs each column down to $z = 0$ instead of to the bowl.
            - value: 4 * H * R / 3
              why: That leaves the factor $r$ out of the area element.
        verify: 'T = (k + 1)*R^2; near(answer, integrate(f(w) = w/k, 0, k*R^2) + integrate(g(w) = T - w, k*R^2, T))'
        steps:
          - title: Find the shadow of the solid
            text: |
              The surfaces meet where $@{k}r^2 = @{H} - r^2$, so the shadow is the disk $r \le @{R}$.
          - title: Find the height of a column
            text: |
              Inside that disk the dome is on top.
              $$(@{H} - r^2) - @{k}r^2 = @{H} - @{k + 1}r^2$$
          - title: Integrate over the disk
            text: |
              Multiply by $r$ for the area element. Nothing depends on the angle, which contributes $2\pi$.
              $$2\pi\left[@{H / 2}r^2 - \frac{@{k + 1}r^4}{4}\right]_0^{@{R}} = @{H * R^2 / 2}\pi$$
        takeaway: The edge of the shadow is where the two surfaces meet each other, not where either meets the floor.
      - id: balance-of-half-disk
        title: Balancing a top-heavy half disk
        skill: 6
        kind: chain
        variants:
          - {R: 4}
          - {R: 6}
          - {R: 10}
        prompt: |
          A plate fills the half disk $x^2 + y^2 \le @{R^2}$, $y \ge 0$. Its density is proportional to the distance from its straight edge. Find the $y$-coordinate of its center of mass.
        figures:
          - alt: A half disk of radius @{R} stands on the x-axis, centered at the origin.
            plot: |
              x @{-1.5 * R}..@{1.5 * R} "x" ticks=@{-R},@{R}
              y 0..@{1.25 * R} "y" bare
              axes equal nogrid
              polar @{R} on=0..pi fill
        number:
          answer: 3 * pi * R / 16
          decimals: 2
          slips:
            - value: 4 * R / (3 * pi)
              why: That is the balance point of a uniform half disk.
            - value: 3 * R / (2 * pi)
              why: That makes the density proportional to $r$, the distance from the origin, not from the edge.
        verify: 'near(answer*integrate(f(v) = v*sqrt(R^2 - v^2), 0, R), integrate(g(v) = v^2*sqrt(R^2 - v^2), 0, R), 1e-4)'
        steps:
          - title: Write the density in suitable coordinates
            text: |
              The distance from the edge is $y$. A constant factor would cancel in the average, so take $\delta = r\sin\theta$.
          - title: Find the mass
            text: |
              With the area element, we integrate $r^2\sin\theta$. The sine integrates to 2 over half a turn.
              $$m = \frac{@{R}^3}{3} \cdot 2 = @{frac(2 * R^3, 3)}$$
          - title: Weight the mass by its height
            text: |
              Another factor of $y$ gives $r^3\sin^2\theta$, and the squared sine integrates to $\pi/2$.
              $$\frac{@{R}^4}{4} \cdot \frac{\pi}{2} = @{R^4 / 8}\pi$$
          - title: Divide by the mass
            text: |
              The result is more than halfway up, because the plate is light near its edge.
              $$\bar{y} = \frac{3 \times @{R^4 / 8}\pi}{@{2 * R^3}} \approx @{fix(3 * pi * R / 16, 2)}$$
        takeaway: The density appears in both the moment and the mass, so its constant factor never matters.
      - id: bowl-under-tilted-lid
        title: A bowl under a tilted lid
        skill: 5
        kind: chain
        variants:
          - {a: 1, R: 2}
          - {a: 2, R: 4}
          - {a: 2, R: 3}
        let:
          c: R^2 - a^2
        prompt: |
          What is the volume of the solid above the paraboloid $z = x^2 + y^2$ and below the plane $z = @{2 * a}y + @{c}$?
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: R^4 / 2}
          wrong:
            - value: c^2 / 2
              why: That drops the term $@{2 * a}y$ by symmetry, but the shadow is not centered at the origin.
            - value: R^4
              why: That gives every column the greatest height, @{R^2}. The columns shrink to nothing at the rim.
            - value: 4 * R^3 / 3
              why: That leaves the factor of the radius out of the polar area element.
        verify: 'near(answer*pi, integrate(f(v) = 4/3*max(0, 2*a*v + R^2 - a^2 - v^2)^1.5, a - R, a + R), 1e-4)'
        steps:
          - title: Simplify the height of a column
            text: |
              Top minus bottom is $@{c} + @{2 * a}y - y^2 - x^2$. Completing the square in $y$ gives
              $$h = @{R^2} - x^2 - (y - @{a})^2$$
          - title: Center the coordinates on the shadow
            text: |
              The height is positive on a disk of radius @{R} about $(0, @{a})$. Put $x = s\cos\theta$ and $y = @{a} + s\sin\theta$. A shift does not change areas, so $dA = s\,ds\,d\theta$, and $h = @{R^2} - s^2$.
          - title: Integrate over that disk
            text: |
              The height no longer depends on the angle.
              $$\begin{aligned} V &= 2\pi\int_0^{@{R}} (@{R^2}s - s^3)\,ds \\ &= 2\pi \cdot \frac{@{R^4}}{4} = @{pifrac(R^4, 2)} \end{aligned}$$
        takeaway: Polar coordinates can be centered at any point, so center them where the problem is symmetric.
      - id: density-for-balance-point
        title: The density that gives a balance point
        skill: 6
        kind: chain
        variants:
          - {X: 0.7}
          - {X: 0.725}
          - {X: 0.74}
        let:
          k: round((12 * X - 8) / (3 - 4 * X), 6)
        prompt: |
          A plate fills the triangle $0 \le y \le x \le 1$ and has the density $1 + ky$. Its center of mass has $\bar{x} = @{X}$. Find the constant $k$.
        number:
          answer: k
          slips:
            - value: 4 * X - 8 / 3
              why: That divides the moment by the area. It must be divided by the mass, which also depends on $k$.
            - value: k / 2
              why: That integrates $ky$ as $ky^2$, without dividing by 2.
        verify: 'abs(integrate(f(v) = (1 + answer*v)*integrate(g(u) = u - X, v, 1), 0, 1)) < 1e-7'
        steps:
          - title: Find the mass in terms of the constant
            text: |
              A vertical strip runs from $y = 0$ to $y = x$, so the inner integral is $x + kx^2/2$. From $x = 0$ to 1,
              $$m = \frac12 + \frac{k}{6}$$
          - title: Find the moment in the same way
            text: |
              Weighting each strip by $x$ gives $x^2 + kx^3/2$, which integrates to
              $$\frac13 + \frac{k}{8}$$
          - title: Impose the balance point
            text: |
              The moment must be @{X} times the mass. Multiply through by 24.
              $$8 + 3k = @{X}(12 + 4k)$$
              So $k = @{round(12 * X - 8, 6)}/@{round(3 - 4 * X, 6)} = @{k}$. A density that grows with $y$ moves $\bar{x}$ because the high points are all on the right.
        takeaway: Changing a density changes the total mass as well as the moment.
