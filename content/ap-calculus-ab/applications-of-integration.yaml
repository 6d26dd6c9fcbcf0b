skills:
  - Find a function's average value on an interval
  - Get position, displacement and total distance from velocity
  - Track an amount from its starting value and its rates in and out
  - Find the area between curves with vertical or horizontal strips
  - Find the volume of a solid from its cross sections
  - Find a volume of revolution with disks or washers
lessons:
  - id: averages-and-motion
    title: Average Value and Motion
    cards:
      - title: Average value levels the area
        text: |
          The **average value** of $f$ on $[a, b]$ is the height of the rectangle that has the same signed area over that interval.
          $$\frac{1}{b - a}\int_a^b f(x)\,dx$$
          For $x^2$ on $[0, 3]$, the integral is 9, so the average value is 3. That is not the average of the end values, which is 4.5. Read backward, the formula says that an integral is the average value times the width.
        figures:
          - alt: The region under y = x squared from 0 to 3 is shaded. A dashed line at height 3 marks its average value.
            plot: |
              x 0..3 "x" step=1
              y 0..9 "y" step=3
              axes height=120
              fn x^2 fill
              hline 3 orange
      - title: Displacement, position and distance
        text: |
          The integral of velocity is the **displacement**, or change in position. Add it to a known position to go forward in time, and subtract it to go backward.
          $$x(b) = x(a) + \int_a^b v(t)\,dt$$
          **Total distance** is the integral of the speed $|v|$. Split the interval where $v$ changes sign, and add the sizes of the parts. Dividing displacement by the time gives average velocity, while dividing distance by the time gives average speed.
      - title: A trip with one turn
        text: |
          Let $v(t) = 2t - 2$ on $[0, 3]$. The velocity changes sign at $t = 1$, and an antiderivative is $t^2 - 2t$.

          The particle moves by $-1$ from $t = 0$ to $t = 1$, and by 4 from $t = 1$ to $t = 3$. Its displacement is $-1 + 4 = 3$, but its total distance is $1 + 4 = 5$. If it started at $x = 10$, it ends at $x = 13$.
    problems:
      - id: four-motion-integrals
        title: What four motion integrals mean
        skill: 2
        variants:
          - {T: 5}
          - {T: 8}
        prompt: |
          A particle moves along a line with velocity $v(t)$ for $0 \le t \le @{T}$. Match each expression to its meaning over that interval.
        match:
          - left: $\int_0^{@{T}} v(t)\,dt$
            right: Displacement
            why: Motion in opposite directions cancels, leaving the net change in position.
          - left: $\int_0^{@{T}} |v(t)|\,dt$
            right: Total distance
            why: Integrating speed counts motion in both directions as positive.
          - left: $\frac{1}{@{T}}\int_0^{@{T}} |v(t)|\,dt$
            right: Average speed
            why: This is the total distance divided by the time.
          - left: $\frac{1}{@{T}}\int_0^{@{T}} v'(t)\,dt$
            right: Average acceleration
            why: This is the change in velocity divided by the time.
        steps:
          - title: Name each integrand
            text: |
              The function $v$ is velocity with its sign, $|v|$ is speed, and $v'$ is acceleration.
          - title: Read the plain integrals as totals
            text: |
              Each $v\,dt$ is a small signed step, so those add up to the displacement. Each $|v|\,dt$ is the length of a step, so those add up to the distance.
          - title: Read the divided integrals as averages
            text: |
              Dividing an integral by the interval's length, @{T}, gives the average of its integrand. That is speed in one case and acceleration in the other.
        takeaway: An integral totals its integrand over time, and dividing by the time averages it.
      - id: average-of-a-root
        title: The average value of a square root
        skill: 1
        variants:
          - {k: 9, r: 2}
          - {k: 6, r: 3}
          - {k: 10, r: 4}
        let:
          I: 2 * k * (r^3 - 1) / 3
        prompt: |
          Find the average value of $f(x) = @{k}\sqrt{x}$ on $[1, @{r^2}]$.
        number:
          answer: I / (r^2 - 1)
          slips:
            - value: k * (1 + r) / 2
              why: That averages the two end values, which is reliable only for a straight line.
            - value: k / (r + 1)
              why: That is the average rate of change of $f$. Its average value comes from an integral.
            - value: I / r^2
              why: That divides by the upper limit. The interval's length is @{r^2 - 1}.
        verify: near(answer, sumOf(f(j) = k*sqrt(1 + (r^2 - 1)*(j - 0.5)/400), 1, 400)/400, 1e-4)
        steps:
          - title: Find an antiderivative
            text: |
              The average value needs the area under the graph. Raise the exponent $1/2$ to $3/2$, and divide by it.
              $$F(x) = @{frac(2 * k, 3)}x^{3/2}$$
          - title: Evaluate the integral
            text: |
              To raise @{r^2} to the power $3/2$, take its root and cube that.
              $$@{frac(2 * k, 3)}(@{r^3} - 1) = @{I}$$
          - title: Spread that area over the interval
            text: |
              Dividing by the width gives the height of the equivalent rectangle.
              $$\frac{@{I}}{@{r^2} - 1} = @{I / (r^2 - 1)}$$
        takeaway: Average value is an integral divided by a width, while average rate of change is a difference divided by a width.
      - id: average-on-the-rest
        title: The average over the rest of an interval
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 8, A: 4, B: 10}
          - {a: 3, b: 5, A: 8, B: 6}
          - {a: 4, b: 10, A: -3, B: 9}
        let:
          I: B * b - A * a
        prompt: |
          A continuous function has an average value of $@{A}$ on $[0, @{a}]$ and an average value of @{B} on $[0, @{b}]$. What is its average value on $[@{a}, @{b}]$?
        choice:
          show: $@{frac(it)}$
          right: {value: I / (b - a)}
          wrong:
            - value: 2 * B - A
              why: That treats the overall average as the midpoint of the two parts' averages. The parts have different widths.
            - value: B - A
              why: That subtracts the averages. It is the integrals that subtract.
            - value: I / b
              why: That divides the remaining area by the whole width, @{b}. The remaining width is @{b - a}.
        verify: 'near(sumOf(f(j) = j <= a ? A : answer, 1, b)/b, B)'
        steps:
          - title: Turn each average into an integral
            text: |
              Averages do not add across intervals, but integrals do. Each is the average times the width.
              $$\int_0^{@{a}} f(x)\,dx = @{A} \cdot @{a} = @{A * a}$$
              $$\int_0^{@{b}} f(x)\,dx = @{B} \cdot @{b} = @{B * b}$$
          - title: Subtract to isolate the remaining part
            text: |
              Removing $[0, @{a}]$ from $[0, @{b}]$ leaves the interval that we want.
              $$@{B * b} - @{par(A * a)} = @{I}$$
          - title: Divide by that part's own width
            text: |
              This turns the integral back into an average.
              $$\frac{@{I}}{@{b} - @{a}} = @{frac(I, b - a)}$$
        takeaway: To combine or split average values, convert them to integrals first.
      - id: position-at-the-start
        title: A starting position from a velocity graph
        skill: 2
        kind: chain
        variants:
          - {u: 4, w: 2, P: 5}
          - {u: 2, w: 4, P: 3}
          - {u: 3, w: 2, P: 10}
        let:
          F: 3 * u
          B: 2.5 * w
        prompt: |
          The graph shows the velocity of a particle on the $x$-axis. At time $t = 7$ the particle is at $x = @{P}$. Where was it at $t = 0$?
        figures:
          - alt: Line segments join (0, @{u}), (2, @{u}), (4, 0), (5, -@{w}) and (7, -@{w}).
            plot: |
              x 0..7 "t" step=1
              y -5..5 "v(t)" step=1
              axes height=200
              line 0,@{u} 2,@{u} 4,0 5,-@{w} 7,-@{w}
        choice:
          show: $x = @{it}$
          right: {value: P - (F - B)}
          wrong:
            - value: P + F - B
              why: That adds the displacement, as if @{P} were the starting position. Going back in time, it is subtracted.
            - value: P - F - B
              why: That subtracts the total distance. The motion after $t = 4$ is to the left, so it counts with the opposite sign.
            - value: P - F
              why: That undoes only the motion to the right, as if the particle were at @{P} when it turned at $t = 4$.
        verify: 'v(t) = t < 4 ? min(u, u*(4 - t)/2) : max(-w, w*(4 - t)); near(answer + integrate(v, 0, 7), P, 1e-5)'
        steps:
          - title: Find the area on each side of the axis
            text: |
              Each region is a trapezoid. The particle moves right until $t = 4$ and left after that.
              $$\begin{aligned} \tfrac12(4 + 2)(@{u}) &= @{F} \\ \tfrac12(3 + 2)(@{w}) &= @{B} \end{aligned}$$
          - title: Combine them into a displacement
            text: |
              Area below the axis counts as negative.
              $$x(7) - x(0) = @{F} - @{B} = @{F - B}$$
          - title: Work backward from the known position
            text: |
              The unknown is the start, so take the displacement away from the end.
              $$x(0) = @{P} - @{par(F - B)} = @{P - F + B}$$
        takeaway: When the known position comes later, subtract the displacement to find the earlier one.
      - id: average-with-substitution
        title: The average of a trigonometric product
        skill: 1
        kind: chain
        variants:
          - {k: 6, n: 2}
          - {k: 12, n: 3}
          - {k: 20, n: 4}
        let:
          I: k / (n + 1)
        prompt: |
          What is the average value of $f(x) = @{k}\cos^@{n} x\,\sin x$ on $[0, \pi/2]$?
        choice:
          right:
            value: 2 * I / pi
            text: $@{2 * I}/\pi$
          wrong:
            - value: I
              text: $@{I}$
              why: That is the integral. It still has to be divided by the width $\pi/2$.
            - value: -2 * I / pi
              text: $-@{2 * I}/\pi$
              why: That drops the minus sign from $du = -\sin x\,dx$. A function that is never negative cannot have a negative average.
            - value: I * pi / 2
              text: $@{pifrac(I, 2)}$
              why: That multiplies the integral by the width in place of dividing by it.
        verify: near(answer, sumOf(f(j) = k*cos((j - 0.5)*pi/800)^n*sin((j - 0.5)*pi/800), 1, 400)/400, 1e-4)
        steps:
          - title: Choose a substitution for the integral
            text: |
              The sine is almost the derivative of the cosine. Let $u = \cos x$, so $du = -\sin x\,dx$, and $u$ runs from 1 down to 0.
          - title: Integrate in the new variable
            text: |
              The minus sign puts the limits back in increasing order.
              $$\int_0^1 @{k}u^@{n}\,du = \frac{@{k}}{@{n + 1}} = @{I}$$
          - title: Divide by the original width
            text: |
              The average is over $x$, so the width is $\pi/2$, not the width of the interval for $u$.
              $$\frac{@{I}}{\pi/2} = \frac{@{2 * I}}{\pi}$$
        takeaway: After a substitution, an average value still divides by the length of the original interval.
      - id: distance-with-a-cosine
        title: Total distance with a trigonometric velocity
        skill: 2
        kind: chain
        variants:
          - {k: 3}
          - {k: 6}
          - {k: 9}
        prompt: |
          A particle moves along a line with velocity $v(t) = @{2 * k}\cos t - @{k}$. What total distance does it travel from $t = 0$ to $t = \pi$?
        choice:
          right:
            value: k * (2 * sqrt(3) + pi / 3)
            text: $@{2 * k}\sqrt{3} + @{pifrac(k, 3)}$
          wrong:
            - value: k * pi
              text: $@{k}\pi$
              why: That is the size of the displacement, in which the outward trip cancels part of the return.
            - value: 4 * k
              text: $@{4 * k}$
              why: That splits the trip at $\pi/2$, where the cosine is 0. The velocity is 0 earlier, at $\pi/3$.
            - value: k * (sqrt(3) + 2 * pi / 3)
              text: $@{k}\sqrt{3} + @{pifrac(2 * k, 3)}$
              why: That is only the distance after the turn. The outward trip must be added.
        verify: near(answer, integrate(s(t) = abs(2*k*cos(t) - k), 0, pi), 1e-5)
        steps:
          - title: Find when the particle turns
            text: |
              The velocity is 0 when $\cos t = 1/2$, at $t = \pi/3$. It is positive before that and negative after.
          - title: Locate the particle at the turn and at the end
            text: |
              Measured from its start, its position is $F(t) = @{2 * k}\sin t - @{k}t$.
              $$\begin{aligned} F(\pi/3) &= @{k}\sqrt{3} - @{pifrac(k, 3)} \\ F(\pi) &= -@{k}\pi \end{aligned}$$
          - title: Add the lengths of the two legs
            text: |
              The outward leg is $@{k}\sqrt{3} - @{pifrac(k, 3)}$. The return leg is $F(\pi/3) - F(\pi)$, which is $@{k}\sqrt{3} + @{pifrac(2 * k, 3)}$. Together they make
              $$@{2 * k}\sqrt{3} + @{pifrac(k, 3)}$$
        takeaway: For total distance, split the trip where the whole velocity is zero and add the lengths of the legs.
  - id: amounts-and-areas
    title: Accumulated Amounts and Areas
    cards:
      - title: Start, plus in, minus out
        text: |
          If something enters at the rate $E(t)$ and leaves at the rate $L(t)$, the amount at time $T$ is
          $$A(T) = A(0) + \int_0^T (E - L)\,dt$$
          A bin starts with 20 kg, gains $4t$ kg per hour and loses 6 kg per hour. It then holds $20 + 2T^2 - 6T$ kg.

          Since $A' = E - L$, the amount is greatest or least at an endpoint or where the **rates are equal**. This bin is lowest at $T = 1.5$.
      - title: Top minus bottom
        text: |
          The area between two curves is the integral of the top one minus the bottom one. Their intersections give the limits. The curves $y = 2x$ and $y = x^2$ meet at 0 and 2, so
          $$\int_0^2 (2x - x^2)\,dx = \frac43$$
          If the top or bottom boundary changes partway, split the region there, or subtract a simple shape from a larger region.
        figures:
          - alt: The region between the line y = 2x and the parabola y = x squared is shaded from 0 to 2, with one vertical strip marked.
            plot: |
              x 0..2.5 "x" step=1
              y 0..5 "y" step=1
              axes height=130 nogrid
              shade 2x, x^2 on=0..2
              fn 2x blue
              fn x^2 orange
              line 1,1 1,2 thick white
      - title: Right minus left
        text: |
          When the curves give $x$ in terms of $y$, use horizontal strips. Each has the length right minus left and the thickness $dy$, and the limits are values of **$y$**.

          The parabola $x = 1 - y^2$ meets the $y$-axis at $y = -1$ and $y = 1$, and lies to the right of it between them. The enclosed area is
          $$\int_{-1}^1 (1 - y^2)\,dy = \frac43$$
    problems:
      - id: gravel-pile
        title: The size of a gravel pile
        skill: 3
        variants:
          - {S: 84, k: 3, c: 4}
          - {S: 100, k: 9, c: 20}
          - {S: 75, k: 3, c: 10}
        let:
          I: 52 * k / 3
        prompt: |
          A conveyor adds gravel to a pile at $@{k}\sqrt{t}$ tons per hour, while trucks remove it at @{c} tons per hour. At $t = 1$ hour the pile holds @{S} tons. How much does it hold at $t = 9$ hours?
        number:
          answer: S + I - 8 * c
          unit: tons
          slips:
            - value: S + 18 * k - 9 * c
              why: That accumulates from $t = 0$, but the @{S} tons were measured at $t = 1$.
            - value: I - 8 * c
              why: That is the net change. The pile already held @{S} tons.
            - value: S + I - c
              why: That removes @{c} tons just once. The trucks take that much in each of 8 hours.
        verify: near(answer, ode(f(t, y) = k*sqrt(t) - c, 1, S, 9), 1e-5)
        steps:
          - title: Integrate the rate of delivery
            text: |
              Start at the time of the known amount. An antiderivative of $@{k}\sqrt{t}$ is $@{2 * k / 3}t^{3/2}$, so from 1 to 9 the conveyor adds
              $$@{2 * k / 3}(27 - 1) = @{I}\ \text{tons}$$
          - title: Find the amount removed
            text: |
              That rate is constant, so multiply it by the elapsed time.
              $$@{c}(9 - 1) = @{8 * c}\ \text{tons}$$
          - title: Update the known amount
            text: |
              Add what arrived and subtract what left.
              $$@{S} + @{I} - @{8 * c} = @{S + I - 8 * c}\ \text{tons}$$
        takeaway: Begin the integral at the moment when the amount is known, which need not be time zero.
      - id: sideways-parabola
        title: The area beside a sideways parabola
        skill: 4
        variants:
          - {p: -1, q: 2}
          - {p: -2, q: 4}
          - {p: -3, q: 6}
        let:
          m: p + q
          c: -p * q
          Fq: m * q^2 / 2 + c * q - q^3 / 3
          Fp: m * p^2 / 2 + c * p - p^3 / 3
        prompt: |
          Find the area of the region enclosed by the parabola $x = y^2$ and the line $x = @{poly([m, c], "y")}$.
        figures:
          - alt: A parabola opens to the right from the origin. A slanted line cuts it once below the x-axis and once above, and the region between them is shaded.
            plot: |
              x @{-0.1 * q^2}..@{1.25 * q^2} "x" bare
              y @{1.6 * p}..@{1.25 * q} "y" bare
              axes height=150 nogrid
              param t^2, t on=@{p}..@{q} fill blue
              param t^2, t on=@{1.5 * p}..@{1.1 * q} blue
              line @{p^2},@{p} @{q^2},@{q} extend orange
        number:
          answer: (q - p)^3 / 6
          slips:
            - value: Fq
              why: That starts at $y = 0$ and leaves out the part below the $x$-axis.
            - value: (q - p) * (p^2 + q^2) / 2
              why: That measures from the $y$-axis to the line. Each strip begins at the parabola.
        verify: 'near(answer, integrate(h(t) = sqrt(t) - max(-sqrt(t), (t + p*q)/(p + q)), 0, q^2), 1e-4)'
        steps:
          - title: Choose the direction of the strips
            text: |
              Every horizontal strip runs from the parabola on the left to the line on the right. Vertical strips would change their lower boundary partway, so integrate in $y$.
          - title: Find the limits in y
            text: |
              The curves meet where $y^2 = @{poly([m, c], "y")}$.
              $$@{factor(p, "y")}@{factor(q, "y")} = 0$$
          - title: Integrate right minus left
            text: |
              The area is
              $$\int_{@{p}}^{@{q}} (@{poly([m, c], "y")} - y^2)\,dy$$
              Evaluate the antiderivative $@{poly([frac(-1, 3), frac(m, 2), c, 0], "y")}$ at both limits.
              $$@{frac(Fq)} - \left(@{frac(Fp)}\right) = @{(q - p)^3 / 6}$$
        takeaway: Slice in the direction that lets every strip run between the same two curves.
      - id: line-and-hyperbola
        title: The area between a line and a hyperbola
        skill: 4
        kind: chain
        variants:
          - {q: 3}
          - {q: 5}
          - {q: 7}
        let:
          T: (q^2 - 1) / 2
        prompt: |
          What is the area of the region enclosed by the graphs of $y = @{q}/x$ and $y = @{q + 1} - x$?
        choice:
          right:
            value: T - q * log(q)
            text: $@{T} - @{q}\ln @{q}$
          wrong:
            - value: q * log(q) - T
              text: $@{q}\ln @{q} - @{T}$
              why: That puts the hyperbola on top, and gives a negative number. The line is higher between the intersections.
            - value: T - log(q)
              text: $@{T} - \ln @{q}$
              why: That drops the factor @{q} when integrating $@{q}/x$.
            - value: T + q + 0.5 - q * log(q)
              text: $@{frac(T + q + 0.5)} - @{q}\ln @{q}$
              why: That skips the lower limit because $\ln 1 = 0$. The line's antiderivative is not 0 there.
        verify: near(answer, integrate(h(t) = max(0, q + 1 - t - q/t), 0.5, q + 1), 1e-4)
        steps:
          - title: Find where the graphs meet
            text: |
              Set the formulas equal and multiply by $x$.
              $$x^2 - @{q + 1}x + @{q} = 0$$
              The solutions are $x = 1$ and $x = @{q}$.
          - title: Decide which graph is on top
            text: |
              At $x = 2$ the line has height @{q - 1} and the hyperbola has height @{q / 2}. So the area is
              $$\int_1^{@{q}} \left(@{q + 1} - x - \frac{@{q}}{x}\right)dx$$
          - title: Integrate the two parts
            text: |
              Under the line is a trapezoid of width @{q - 1}, with heights @{q} and 1.
              $$\tfrac12(@{q} + 1)(@{q - 1}) = @{T}$$
              The antiderivative $@{q}\ln x$ gives $@{q}\ln @{q}$ under the hyperbola. The area between is $@{T} - @{q}\ln @{q}$.
        takeaway: With no figure given, find the intersections and test one point to see which curve is on top.
      - id: when-the-line-clears
        title: When a waiting line disappears
        skill: 3
        kind: chain
        variants:
          - {S: 60, A: 34, c: 30, T: 10}
          - {S: 72, A: 46, c: 40, T: 12}
          - {S: 75, A: 50, c: 40, T: 15}
        let:
          d: A - c
        prompt: |
          When a stadium gate opens, @{S} people are in line. For the next @{A / 2} minutes, people join the line at $@{A} - 2t$ people per minute, where $t$ is the time since opening. The gate admits @{c} people per minute while there is a line. When does the line first disappear?
        choice:
          show: $t = @{it}$
          right: {value: T}
          wrong:
            - value: d / 2
              why: That is when the two rates are equal, so it is when the line is longest.
            - value: d
              why: That is when the gate has admitted as many as have joined, so the line is back to its starting length of @{S}.
            - value: A / 2
              why: That is when people stop arriving. The gate catches up before then.
        verify: 'near(answer, root(N(u) = S + integrate(r(t) = A - 2*t - c, 0, u), 0.1, A/2))'
        steps:
          - title: Find the net rate for the line
            text: |
              Arrivals lengthen it and admissions shorten it. In people per minute,
              $$N'(t) = (@{A} - 2t) - @{c} = @{d} - 2t$$
          - title: Build the length of the line
            text: |
              Integrate the net rate from 0 to $t$, and add those who were already waiting.
              $$N(t) = @{S} + @{d}t - t^2$$
          - title: Solve for an empty line
            text: |
              It is the amount that must be 0, not its rate.
              $$(@{T} - t)(t + @{T - d}) = 0$$
              The positive solution is $t = @{T}$ minutes, which is within the @{A / 2} minutes that the model covers.
        takeaway: Equal rates mark an extreme amount, while an empty store needs the accumulated amount itself to reach zero.
      - id: under-a-curve-above-its-tangent
        title: The area between a curve, its tangent and the axis
        skill: 4
        kind: chain
        variants:
          - {k: 3, a: 2}
          - {k: 3, a: 4}
          - {k: 2, a: 6}
        let:
          H: k * a^2
          m: 2 * k * a
        prompt: |
          The shaded region is bounded by the curve $y = @{k}x^2$, its tangent line at $x = @{a}$, and the $x$-axis. What is its area?
        figures:
          - alt: A parabola rises from the origin. Its tangent at x = @{a} crosses the positive x-axis. The region between the parabola, the tangent and the axis is shaded.
            plot: |
              x 0..@{1.2 * a} "x" ticks=@{a}
              y @{-0.2 * H}..@{1.3 * H} "y" bare
              axes nogrid
              shade @{k}*x^2, (@{m}*x - @{H} + abs(@{m}*x - @{H}))/2 on=0..@{a}
              fn @{k}*x^2 blue
              fn @{m}*x - @{H} orange
              point @{a},@{H}
        choice:
          show: $@{frac(it)}$
          right: {value: k * a^3 / 12}
          wrong:
            - value: k * a^3 / 3
              why: That keeps one lower boundary, the axis or the tangent, all the way from 0 to @{a}. Either choice takes in an unshaded triangle.
            - value: k * a^3 / 24
              why: That covers only the part to the right of $x = @{a / 2}$. The region continues left to the origin.
            - value: k * a^3 / 4
              why: That is the triangle under the tangent, which is the part to be removed.
        verify: near(answer, integrate(w(y) = (y + k*a^2)/(2*k*a) - sqrt(y/k), 0, k*a^2), 1e-4)
        steps:
          - title: Find where the tangent meets the axis
            text: |
              The point of contact is $(@{a}, @{H})$, and the slope there is @{m}. The tangent $y = @{m}x - @{H}$ reaches the axis at $x = @{a / 2}$, so the lower boundary changes there.
          - title: Find the whole area under the curve
            text: |
              This holds the shaded region together with a triangle under the tangent.
              $$\int_0^{@{a}} @{k}x^2\,dx = \frac{@{k}(@{a})^3}{3} = @{k * a^3 / 3}$$
          - title: Remove the triangle
            text: |
              Its base runs from @{a / 2} to @{a}, and its height is @{H}.
              $$@{k * a^3 / 3} - \tfrac12(@{a / 2})(@{H}) = @{k * a^3 / 12}$$
        takeaway: A region with three boundaries needs either two integrals or one integral minus a simple shape.
      - id: lowest-water-level
        title: When a tank holds the least
        skill: 3
        kind: chain
        variants:
          - {c: 30, T: 6, S: 400}
          - {c: 20, T: 12, S: 500}
          - {c: 10, T: 18, S: 300}
        let:
          K: 2 * c * T
          t1: T / 6
          t2: 5 * T / 6
        prompt: |
          A tank holds @{S} liters at $t = 0$. For $0 \le t \le @{T}$ hours, water is pumped in at @{c} liters per hour and drawn out at
          $$D(t) = @{2 * c}\sin\left(\frac{\pi t}{@{T}}\right)$$
          liters per hour. At what time does the tank hold the least water?
        choice:
          show: $t = @{it}$
          right: {value: t2}
          wrong:
            - value: T / 2
              why: That is when water is drawn out fastest. The amount keeps falling until the outflow drops below the inflow.
            - value: t1
              why: The rates are equal then, but the net rate turns from positive to negative, so the amount has a relative maximum.
            - value: T
              why: The tank does end with less than it began with, but it has been refilling since $t = @{t2}$.
        verify: 'W(u) = integrate(r(t) = c - 2*c*sin(pi*t/T), 0, u); countOf(lower(j) = W(j/2) < W(answer) - 1e-6, 0, 2*T) == 0'
        steps:
          - title: Find when the two rates are equal
            text: |
              The amount $W$ has $W' = @{c} - D(t)$, which is 0 when the sine is $1/2$. The angle is then $\pi/6$ or $5\pi/6$, so $t = @{t1}$ or $t = @{t2}$.
          - title: Narrow down the candidates
            text: |
              The outflow is the greater rate only between those times. So $W$ rises, falls and rises again, and its least value is at $t = 0$ or $t = @{t2}$.
          - title: Compare those two with an integral
            text: |
              By $t = @{t2}$, the pump has added @{c * t2} liters. An antiderivative of $D$ is $-\frac{@{K}}{\pi}\cos\frac{\pi t}{@{T}}$, so the amount drawn out is
              $$\frac{@{K}}{\pi}\left(\frac{\sqrt{3}}{2} + 1\right) \approx @{fix(K / pi * (sqrt(3) / 2 + 1), 0)}\ \text{L}$$
              More has left than entered, so the tank holds the least at $t = @{t2}$.
        takeaway: Signs of the net rate give the candidates for an extreme amount, and an integral decides between them.
  - id: volumes
    title: Volumes by Slicing
    cards:
      - title: Add up the slices
        text: |
          A solid's volume is the integral of its cross-sectional area. Slices perpendicular to the $x$-axis use $dx$, and slices perpendicular to the $y$-axis use $dy$.

          First find the length $s$ of the strip across the base. Then build the shape on it. A square has area $s^2$. A semicircle with **diameter** $s$ has radius $s/2$, and so area $\pi s^2/8$.

          Squares standing on the region under $y = x$, from 0 to 3, give
          $$V = \int_0^3 x^2\,dx = 9$$
      - title: Disks and washers
        text: |
          To revolve a region, slice it perpendicular to the axis. A strip that touches the axis sweeps out a **disk** of area $\pi R^2$. A strip that leaves a gap sweeps out a **washer**.
          $$A = \pi(R^2 - r^2)$$
          Both radii are distances **from the axis**: $R$ to the far end of the strip and $r$ to the near end. Square each one before you subtract.
        figures:
          - alt: A shaded region lies above a dashed axis. The radius R reaches from the axis to its upper boundary, and the radius r reaches to its lower boundary.
            plot: |
              x 0..4 hidden
              y -0.6..4 hidden
              axes height=130 nogrid
              shade 2.4 + 0.6*sqrt(x), 1 + 0.05*x^2 on=0.5..3.5
              fn 2.4 + 0.6*sqrt(x) on=0.5..3.5 blue
              fn 1 + 0.05*x^2 on=0.5..3.5 blue
              hline 0 "axis" gray
              arrow 1.5,0 1.5,3.13 "R" orange
              arrow 2.5,0 2.5,1.31 "r" green
      - title: Measure from the axis of rotation
        text: |
          Take the region under $y = x$ from 0 to 1, and revolve it about the line $y = 2$. The far end of each vertical strip is on the $x$-axis, so $R = 2$. The near end is on the line, so $r = 2 - x$.
          $$V = \pi\int_0^1 \left(4 - (2 - x)^2\right)dx$$
          This comes to $5\pi/3$. For a vertical axis, write the boundaries in terms of $y$ and integrate in $y$.
    problems:
      - id: areas-of-slices
        title: The areas of four cross sections
        skill: 5
        prompt: |
          A cross section of a solid stands on a segment of length $s$ in the base. Match each shape, and the part of it that lies on the segment, to its area.
        match:
          - left: Semicircle, on its diameter
            right: $\frac{\pi}{8}s^2$
            why: It is half of a circle of radius $s/2$.
          - left: Equilateral triangle, on a side
            right: $\frac{\sqrt{3}}{4}s^2$
            why: Its height is $\sqrt{3}/2$ times its side.
          - left: Isosceles right triangle, on a leg
            right: $\frac{1}{2}s^2$
            why: The other leg is its height, and that is also $s$.
          - left: Isosceles right triangle, on its hypotenuse
            right: $\frac{1}{4}s^2$
            why: Its height above the hypotenuse is $s/2$.
        steps:
          - title: Find the height of each triangle
            text: |
              On a leg, the height is the other leg, $s$. On the hypotenuse, the 45° angles make the height $s/2$. In the equilateral triangle, the 60° angles make it $s\sqrt{3}/2$.
          - title: Take half of base times height
            text: |
              The base is $s$ each time, so in that order the areas are
              $$\frac{s^2}{2}, \quad \frac{s^2}{4}, \quad \frac{\sqrt{3}\,s^2}{4}$$
          - title: Halve twice for the semicircle
            text: |
              The radius is half the segment, and the shape is half a circle.
              $$\frac12\pi\left(\frac{s}{2}\right)^2 = \frac{\pi s^2}{8}$$
        takeaway: Each of these cross sections has an area that is a fixed multiple of the square of its base segment.
      - id: rectangles-on-a-base
        title: A solid with rectangular cross sections
        skill: 5
        variants:
          - {k: 4, r: 3}
          - {k: 2, r: 3}
          - {k: 3, r: 4}
        prompt: |
          The base of a solid is the region bounded by $y = \sqrt{x}$, the line $y = @{r}$ and the $y$-axis. Each cross section perpendicular to the $x$-axis is a rectangle whose height is @{k} times its side in the base. Find the volume.
        figures:
          - alt: The shaded region lies above the curve y = square root of x and below the line y = @{r}, starting at the y-axis.
            plot: |
              x 0..@{1.2 * r^2} "x" bare
              y 0..@{1.3 * r} "y" ticks=@{r}
              axes height=130 nogrid
              shade @{r}, sqrt(x) on=0..@{r^2}
              fn sqrt(x) blue
              line 0,@{r} @{1.2 * r^2},@{r} orange
        number:
          answer: k * r^4 / 6
          slips:
            - value: k * r^4 / 2
              why: That uses $\sqrt{x}$ as the side. The base lies above the curve, so the side is $@{r} - \sqrt{x}$.
            - value: k * r^3 / 3
              why: That gives every rectangle a height of @{k}. The height is @{k} times the side, so it varies too.
        verify: near(answer, sumOf(A(j) = k*(r - r*sqrt((j - 0.5)/2000))^2, 1, 2000)*r^2/2000, 1e-3)
        steps:
          - title: Find the side that lies in the base
            text: |
              A vertical strip runs from the curve up to the line, so $s = @{r} - \sqrt{x}$. It shrinks to 0 at $x = @{r^2}$.
          - title: Write the area of one slice
            text: |
              The rectangle measures $s$ by $@{k}s$, so its area is $@{k}s^2$. Expand the square.
              $$A(x) = @{k}(@{r^2} - @{2 * r}\sqrt{x} + x)$$
          - title: Integrate along the x-axis
            text: |
              An antiderivative of the bracket is
              $$@{r^2}x - @{frac(4 * r, 3)}x^{3/2} + \frac{x^2}{2}$$
              From 0 to @{r^2}, the volume is
              $$@{k}\left(@{r^4} - @{frac(4 * r^4, 3)} + @{frac(r^4, 2)}\right) = @{k * r^4 / 6}$$
        takeaway: Express both dimensions of a slice through the length of the strip that it stands on.
      - id: disks-under-an-exponential
        title: Revolving an exponential region
        skill: 6
        variants:
          - {k: 2, m: 3}
          - {k: 4, m: 2}
          - {k: 3, m: 5}
        prompt: |
          The region under $y = @{k}e^x$ and above the $x$-axis, from $x = 0$ to $x = \ln @{m}$, is revolved about the $x$-axis. What is the volume of the solid?
        choice:
          show: $@{pifrac(it / pi)}$
          right: {value: pi * k^2 * (m^2 - 1) / 2}
          wrong:
            - value: pi * k^2 * (m^2 - 1)
              why: That integrates $e^{2x}$ without dividing by 2.
            - value: pi * k * (m - 1)
              why: That integrates $\pi$ times the radius. A disk's area needs the radius squared.
            - value: pi * k^2 * m^2 / 2
              why: That takes the antiderivative to be 0 at the lower limit, but $e^0 = 1$.
        verify: 'near(answer, integrate(shell(y) = 2*pi*y*(log(m) - max(0, log(y/k))), 1e-9, k*m), 1e-4)'
        steps:
          - title: Describe one slice
            text: |
              The region touches the axis, so each slice is a disk of radius $@{k}e^x$. Squaring doubles the exponent.
              $$A(x) = \pi(@{k}e^x)^2 = @{k^2}\pi e^{2x}$$
          - title: Find an antiderivative of the area
            text: |
              The 2 in the exponent must be divided out, which gives $@{pifrac(k^2, 2)}e^{2x}$.
          - title: Evaluate it between the ends
            text: |
              At $x = \ln @{m}$ we have $e^x = @{m}$, so $e^{2x} = @{m^2}$. At $x = 0$ it is 1.
              $$V = @{pifrac(k^2, 2)}(@{m^2} - 1) = @{pifrac(k^2 * (m^2 - 1), 2)}$$
        takeaway: Square the whole radius, coefficient included, before integrating.
      - id: triangles-on-a-disk
        title: Triangular slices on a circular base
        skill: 5
        kind: chain
        variants:
          - {r: 3}
          - {r: 2}
          - {r: 6}
        prompt: |
          The base of a solid is the disk $x^2 + y^2 \le @{r^2}$. Each cross section perpendicular to the $x$-axis is an isosceles right triangle with its hypotenuse in the base. What is the volume?
        choice:
          show: $@{frac(it)}$
          right: {value: 4 * r^3 / 3}
          wrong:
            - value: 8 * r^3 / 3
              why: That puts a leg of each triangle in the base. On its hypotenuse, the triangle is only half as tall.
            - value: r^3 / 3
              why: That takes the hypotenuse to be $y$. It spans the disk from $-y$ to $y$.
            - value: 4 * pi * r^3 / 3
              text: $@{pifrac(4 * r^3, 3)}$
              why: That brings in $\pi$ because the base is round. The slices are triangles, and their areas have no $\pi$.
        verify: near(answer, integrate(A(t) = (2*sqrt(r^2 - t^2)*cos(pi/4))^2/2, -r, r), 1e-5)
        steps:
          - title: Find the chord that a slice stands on
            text: |
              At position $x$, it runs from the lower half of the circle to the upper half.
              $$s = 2\sqrt{@{r^2} - x^2}$$
          - title: Find the area of that triangle
            text: |
              Its base angles are 45°, so its height is half of the hypotenuse.
              $$A(x) = \frac12 \cdot s \cdot \frac{s}{2} = @{r^2} - x^2$$
          - title: Integrate across the whole disk
            text: |
              The solid is symmetric, so double the integral from 0 to @{r}. An antiderivative is $@{r^2}x - x^3/3$.
              $$V = 2\left(@{r^3} - \frac{@{r^3}}{3}\right) = @{frac(4 * r^3, 3)}$$
        takeaway: The base gives only the length of each strip, and the shape of the slice gives the area formula.
      - id: about-a-vertical-line
        title: Revolving about a vertical boundary
        skill: 6
        kind: chain
        variants:
          - {r: 2}
          - {r: 1}
          - {r: 3}
        prompt: |
          The region bounded by $y = \sqrt{x}$, the $x$-axis and the line $x = @{r^2}$ is revolved about the line $x = @{r^2}$. What is the volume of the solid?
        figures:
          - alt: The region under y = square root of x is shaded from the origin to the dashed vertical line x = @{r^2}.
            plot: |
              x 0..@{1.4 * r^2} "x" ticks=@{r^2}
              y 0..@{1.4 * r} "y" bare
              axes height=130 nogrid
              shade sqrt(x) on=0..@{r^2}
              fn sqrt(x) blue
              vline @{r^2} orange
        choice:
          show: $@{pifrac(it / pi)}$
          right: {value: 8 * pi * r^5 / 15}
          wrong:
            - value: 4 * pi * r^5 / 5
              why: That squares the two terms of the radius separately, which gives washers about the $y$-axis.
            - value: pi * r^4 / 2
              why: That uses vertical strips of radius $\sqrt{x}$, which revolves the region about the $x$-axis.
            - value: pi * r^5 / 5
              why: That uses $y^2$ as the radius. It is the curve's distance from the $y$-axis, not from the axis of rotation.
        verify: near(answer, integrate(shell(t) = 2*pi*(r^2 - t)*sqrt(t), 0, r^2), 1e-4)
        steps:
          - title: Slice perpendicular to the axis
            text: |
              The axis is vertical, so the strips are horizontal and we integrate in $y$, from 0 to @{r}. The curve becomes $x = y^2$.
          - title: Measure the radius from the axis
            text: |
              Each strip runs from the curve right up to the axis. It sweeps out a disk of radius $@{r^2} - y^2$, whose area is
              $$A(y) = \pi(@{r^4} - @{2 * r^2}y^2 + y^4)$$
          - title: Add up the disks
            text: |
              The three terms integrate to multiples of $y$, $y^3/3$ and $y^5/5$. At $y = @{r}$,
              $$\pi\left(@{r^5} - \frac{@{2 * r^5}}{3} + \frac{@{r^5}}{5}\right) = @{pifrac(8 * r^5, 15)}$$
        takeaway: A vertical axis calls for horizontal strips, with each radius written as a difference of x-values.
      - id: semicircles-across-a-parabola
        title: Semicircular slices across a parabola
        skill: 5
        kind: chain
        variants:
          - {H: 4}
          - {H: 6}
          - {H: 8}
        prompt: |
          The base of a solid is the region between $y = @{H} - x^2$ and the $x$-axis. Each cross section perpendicular to the **$y$-axis** is a semicircle with its diameter in the base. What is the volume?
        figures:
          - alt: The shaded region lies under a downward parabola with its vertex at (0, @{H}) and above the x-axis.
            plot: |
              x -3.5..3.5 "x" ticks=0
              y 0..@{H + 1} "y" ticks=@{H}
              axes height=130 nogrid
              shade @{H} - x^2 on=-sqrt(@{H})..sqrt(@{H})
              fn @{H} - x^2 blue
        choice:
          show: $@{pifrac(it / pi)}$
          right: {value: pi * H^2 / 4}
          wrong:
            - value: pi * H^2 / 2
              why: That uses full circles, as if the region were revolved about the $y$-axis.
            - value: pi * H^2 / 16
              why: That takes $x$ as the diameter. The strip runs from $-x$ to $x$, so $x$ is the radius.
            - value: pi * H^2
              why: That takes the whole width of the strip as the radius. It is the diameter.
        verify: near(answer, integrate(shell(t) = 2*pi*t*(H - t^2), 0, sqrt(H))/2)
        steps:
          - title: Find the width of the base at height y
            text: |
              The slices stand on horizontal strips. Solving the parabola gives $x = \pm\sqrt{@{H} - y}$, so each diameter is $2\sqrt{@{H} - y}$.
          - title: Write the area of one semicircle
            text: |
              Its radius is half of that width, and squaring removes the root.
              $$A(y) = \frac{\pi}{2}(@{H} - y)$$
          - title: Integrate from the axis up to the vertex
            text: |
              The limits are $y = 0$ and $y = @{H}$, and the bracket has the antiderivative $@{H}y - y^2/2$.
              $$V = \frac{\pi}{2}\left(@{H^2} - \frac{@{H^2}}{2}\right) = @{pifrac(H^2, 4)}$$
        takeaway: Slices perpendicular to the y-axis need a width and limits that are both written in y.
      - id: washers-about-a-high-line
        title: Revolving about a line above the region
        skill: 6
        kind: chain
        variants:
          - {k: 2, c: 5}
          - {k: 3, c: 11}
          - {k: 2, c: 7}
        prompt: |
          The region between $y = @{k}x$ and $y = x^2$ is revolved about the line $y = @{c}$. The volume is $\pi\int_0^{@{k}} g(x)\,dx$ for which $g(x)$?
        figures:
          - alt: The shaded region lies below the line y = @{k}x and above the parabola, from x = 0 to x = @{k}. The dashed line y = @{c} passes above it.
            plot: |
              x 0..@{k + 0.5} "x" step=1
              y 0..@{c + 1} "y" ticks=@{k^2},@{c}
              axes height=160 nogrid
              shade @{k}*x, x^2 on=0..@{k}
              fn @{k}*x on=0..@{k} blue
              fn x^2 on=0..@{k} blue
              hline @{c} orange
        choice:
          right:
            value: '"(c - x^2)^2 - (c - k*x)^2"'
            text: $(@{c} - x^2)^2 - (@{c} - @{k}x)^2$
          wrong:
            - value: '"(c - k*x)^2 - (c - x^2)^2"'
              text: $(@{c} - @{k}x)^2 - (@{c} - x^2)^2$
              why: That gives the outer radius to the upper curve. With the axis above the region, the lower curve is farther away.
            - value: '"(k*x - x^2)^2"'
              text: $(@{k}x - x^2)^2$
              why: That squares the difference of the radii. A washer's area is a difference of two squares.
            - value: '"(c + k*x)^2 - (c + x^2)^2"'
              text: $(@{c} + @{k}x)^2 - (@{c} + x^2)^2$
              why: Adding @{c} to each height measures from the line $y = -@{c}$.
        verify: near(pi*integrate(answer, 0, k), integrate(shell(y) = 2*pi*(c - y)*(sqrt(y) - y/k), 0, k^2), 1e-4)
        steps:
          - title: Decide what a vertical strip sweeps out
            text: |
              The region rises only to $y = @{k^2}$, so there is a gap between it and the axis. Each strip makes a washer.
          - title: Measure both radii down from the axis
            text: |
              The parabola is the lower boundary, so it is the one farther from $y = @{c}$.
              $$R = @{c} - x^2, \quad r = @{c} - @{k}x$$
          - title: Subtract the hole from the disk
            text: |
              The washer's area is $\pi(R^2 - r^2)$, and the $\pi$ is already outside the integral. So $g(x)$ is
              $$(@{c} - x^2)^2 - (@{c} - @{k}x)^2$$
        takeaway: The outer radius belongs to the boundary farther from the axis, whichever curve is on top.
