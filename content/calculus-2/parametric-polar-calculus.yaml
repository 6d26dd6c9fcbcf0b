skills:
  - Find the slope of a parametric curve
  - Find the second derivative and concavity of a parametric curve
  - Find the length of a parametric curve
  - Find the area under or inside a parametric curve
  - Find slopes and horizontal tangents on a polar curve
  - Find areas enclosed by polar curves
lessons:
  - id: parametric-derivatives
    title: Slope and Bend Along a Path
    cards:
      - title: Rise rate over run rate
        text: |
          When $x$ and $y$ both depend on $t$, the chain rule gives the slope of the path, wherever $dx/dt \ne 0$:
          $$\frac{dy}{dx} = \frac{dy/dt}{dx/dt}$$
          For $x = t^2$ and $y = t^3 - t$, the slope is $(3t^2 - 1)/(2t)$. At $t = 1$ the curve is at $(1, 0)$ with slope 1, so its tangent there is $y = x - 1$.

          If **both** rates are zero at some moment, take the limit of the slope as $t$ approaches that moment.
        figures:
          - alt: A curve loops from the origin and crosses itself at (1, 0). A dashed line of slope 1 is tangent to its rising branch there.
            plot: |
              x -0.5..2.5 "x" step=1
              y -1.5..1.5 "y" step=1
              axes height=140 nogrid
              param t^2, t^3 - t on=-1.45..1.45
              line 0.2,-0.8 2.2,1.2 dashed orange
              point 1,0
      - title: The slope is a function of t too
        text: |
          To differentiate anything with respect to $x$, differentiate it with respect to $t$ and divide by $dx/dt$. Applied to the slope $m = dy/dx$, this gives
          $$\frac{d^2y}{dx^2} = \frac{dm/dt}{dx/dt}$$
          The curve is concave up where this is positive.

          For $x = 1 - 2t$ and $y = t^2$, the slope is $m = -t$. It falls as $t$ grows, but the point is moving left. The second derivative is $(-1)/(-2) = \tfrac12$, so the curve is concave up.
    problems:
      - id: reflector-on-wheel
        title: The path of a point on a wheel
        skill: 1
        variants:
          - {a: 3, b: 2}
          - {a: 5, b: 4}
          - {a: 5, b: 2}
        prompt: |
          A reflector on a rolling wheel follows the path
          $$\begin{aligned} x &= @{a}t - @{b}\sin t \\ y &= @{a} - @{b}\cos t \end{aligned}$$
          What is the slope of the path at $t = \pi/3$?
        choice:
          show: '$@{surd(3, it)}$'
          right: {value: b / (2 * a - b)}
          wrong:
            - value: b / 2
              why: That is $dy/dt$, the rise per unit of $t$. A slope is the rise per unit of $x$.
            - value: (2 * a - b) / (3 * b)
              why: That puts $dx/dt$ on top, which gives the reciprocal of the slope.
            - value: -b / (2 * a - b)
              why: That differentiates $-\cos t$ as $-\sin t$. The two minus signs cancel.
        verify: 'X(t) = a*t - b*sin(t); Y(t) = a - b*cos(t); near(answer*sqrt(3), (Y(pi/3 + 1e-6) - Y(pi/3))/(X(pi/3 + 1e-6) - X(pi/3)), 1e-4)'
        steps:
          - title: Find how fast each coordinate changes
            text: |
              Differentiate both with respect to $t$.
              $$\begin{aligned} dx/dt &= @{a} - @{b}\cos t \\ dy/dt &= @{b}\sin t \end{aligned}$$
          - title: Evaluate the two rates
            text: |
              At $\pi/3$, the cosine is $\tfrac12$ and the sine is $\sqrt{3}/2$. So the run rate is @{a - b / 2} and the rise rate is $@{surd(3, b / 2)}$.
          - title: Divide the rise rate by the run rate
            text: |
              Both are positive, so the reflector is climbing to the right.
              $$\frac{dy}{dx} = @{surd(3, b / (2 * a - b))}$$
        takeaway: A parametric slope needs no equation in $x$ and $y$, only the two rates at that moment.
      - id: bend-of-ellipse
        title: The second derivative on an ellipse
        skill: 2
        variants:
          - {a: 2, b: 3}
          - {a: 4, b: 5}
          - {a: 4, b: 3}
        prompt: |
          An ellipse is traced by $x = @{a}\cos t$ and $y = @{b}\sin t$. Find $\dfrac{d^2y}{dx^2}$ at $t = \pi/6$.
        number:
          answer: -8 * b / a^2
          slips:
            - value: 4 * b / a
              why: That is how fast the slope changes with $t$. It still has to be divided by $dx/dt$.
            - value: b / (a * sqrt(3))
              why: That divides $y''(t)$ by $x''(t)$, which is not the derivative of the slope.
        verify: 'near(answer, slope(f(s) = b*sqrt(1 - s^2/a^2), a*sqrt(3)/2, 2), 1e-3)'
        steps:
          - title: Find the slope for every t
            text: |
              It must stay a function of $t$, since we will differentiate it.
              $$m = \frac{@{b}\cos t}{-@{a}\sin t} = -@{frac(b, a)}\cot t$$
          - title: Differentiate the slope with respect to t
            text: |
              The derivative of $\cot t$ is $-1/\sin^2 t$, and $\sin(\pi/6) = \tfrac12$.
              $$\frac{dm}{dt} = @{frac(b, a)} \cdot 4 = @{4 * b / a}$$
          - title: Divide by the rate of x
            text: |
              The point is moving left, with $dx/dt = @{-a / 2}$.
              $$\frac{d^2y}{dx^2} = \frac{@{4 * b / a}}{@{-a / 2}} = @{-8 * b / a^2}$$
              The sign fits, because the top of an ellipse is concave down.
        takeaway: When a point moves left, a slope that rises with $t$ means the curve is concave down.
      - id: slope-where-path-stops
        title: The direction of a path at a standstill
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 6}
          - {a: 4, b: 2}
        prompt: |
          A curve starts at the origin and is given, for $t \ge 0$, by
          $$\begin{aligned} x &= 1 - \cos(@{a}t) \\ y &= t^3 + @{b}t^2 \end{aligned}$$
          With what slope does it leave the origin?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * b / a^2}
          wrong:
            - value: '0'
              why: A zero $dy/dt$ guarantees a horizontal tangent only if $dx/dt$ is not zero as well.
            - value: 2 * b / a
              why: That takes $\sin(@{a}t)$ to be about $t$ near 0. It is about $@{a}t$.
            - value: Infinity
              text: It leaves vertically
              why: A zero $dx/dt$ guarantees a vertical tangent only if $dy/dt$ is not zero as well.
        verify: 'abs(answer - (1e-12 + b*1e-8)/(1 - cos(a*1e-4))) < 0.001'
        steps:
          - title: Write the slope just after the start
            text: |
              For small positive $t$,
              $$\frac{dy}{dx} = \frac{3t^2 + @{2 * b}t}{@{a}\sin(@{a}t)}$$
          - title: See what happens at the start itself
            text: |
              Both rates are zero at $t = 0$. The point is momentarily at rest, so its direction is the limit of this quotient.
          - title: Resolve the limit
            text: |
              The form is $0/0$, so L'Hospital's rule applies.
              $$\lim_{t \to 0^+} \frac{6t + @{2 * b}}{@{a^2}\cos(@{a}t)} = @{frac(2 * b, a^2)}$$
        takeaway: Where both rates vanish, the tangent can have any slope, and only a limit will tell.
      - id: concavity-moving-left
        title: Concavity on a path with an exponential
        skill: 2
        kind: chain
        variants:
          - {a: 3}
          - {a: 2}
          - {a: 5}
        prompt: |
          For which values of $t$ is the curve $x = e^{-t}$, $y = t^2 - @{2 * a}t$ concave up?
        choice:
          right: {value: '"x > a - 1"', text: '$t > @{a - 1}$'}
          wrong:
            - value: '"x < a - 1"'
              text: $t < @{a - 1}$
              why: That is where the slope grows with $t$. The point moves left, so dividing by $dx/dt$ reverses the sign.
            - value: '"x < a"'
              text: $t < @{a}$
              why: That is where the slope is positive. Concavity depends on how the slope changes.
            - value: '"x > -1000"'
              text: Every $t$
              why: That divides $y''(t)$ by $x''(t)$. Second derivatives do not combine as first derivatives do.
        verify: 'Y(s) = log(s)^2 + 2*a*log(s); up(t) = Y(1.01*exp(-t)) + Y(0.99*exp(-t)) > 2*Y(exp(-t)); countOf(ok(j) = at(answer, j + 0.5) == up(j + 0.5), -2, 7) == 10'
        steps:
          - title: Find the slope as a function of t
            text: |
              Dividing by $dx/dt = -e^{-t}$ is multiplying by $-e^t$.
              $$m = -2(t - @{a})e^t$$
          - title: Differentiate it with the product rule
            text: |
              The linear factor and the exponential each give a term.
              $$\begin{aligned} \frac{dm}{dt} &= -2e^t - 2(t - @{a})e^t \\ &= -2(t - @{a - 1})e^t \end{aligned}$$
          - title: Convert to a rate in x and read its sign
            text: |
              Multiply by $-e^t$ once more.
              $$\frac{d^2y}{dx^2} = 2(t - @{a - 1})e^{2t}$$
              The exponential is always positive, so the curve is concave up for $t > @{a - 1}$.
        takeaway: The sign of $dx/dt$ is part of the concavity, so the second division can never be skipped.
      - id: tangent-through-origin
        title: A tangent that passes through the origin
        skill: 1
        kind: chain
        variants:
          - {T: 2, k: 12}
          - {T: 4, k: 9}
          - {T: 2, k: 15}
        let:
          c: T^3 / 2
          m: 2 * k / (3 * T)
        prompt: |
          For $t > 0$, exactly one tangent line to the curve $x = t^3 + @{c}$, $y = @{k}t^2$ passes through the origin. Find its slope.
        figures:
          - alt: A concave down curve rises from a point on the positive x-axis. A dashed line from the origin just touches it.
            plot: |
              x 0..@{8 * c} "x" bare
              y 0..@{3 * k * T^2} "y" bare
              axes height=140 nogrid
              param t^3 + @{c}, @{k}*t^2 on=0..@{2 * T}
              fn @{m}*x dashed orange
              point @{3 * c},@{k * T^2}
        number:
          answer: m
          slips:
            - value: T
              why: That is the value of $t$ at the point of contact, not the slope there.
            - value: 2 * k * T
              why: That is $dy/dt$ at the point of contact. The slope divides it by $dx/dt$.
        verify: 'g(t) = k*t^2/(t^3 + T^3/2); near(answer, g(argmax(g, 0.1, 20)), 1e-5)'
        steps:
          - title: Write the line's slope in two ways
            text: |
              As a tangent, it has slope $@{2 * k}t/(3t^2)$. As a line from the origin to a point of the curve, it has slope $y/x$.
              $$\frac{@{2 * k}}{3t} = \frac{@{k}t^2}{t^3 + @{c}}$$
          - title: Solve for the moment of contact
            text: |
              Divide by @{k} and cross-multiply.
              $$2t^3 + @{2 * c} = 3t^3$$
              So $t^3 = @{T^3}$ and $t = @{T}$.
          - title: Evaluate the slope there
            text: |
              The point of contact is $(@{3 * c}, @{k * T^2})$, and both expressions agree.
              $$\frac{@{2 * k}}{3(@{T})} = \frac{@{k * T^2}}{@{3 * c}} = @{m}$$
        takeaway: For a tangent through an outside point, equate the curve's slope with the slope of the segment to that point.
  - id: parametric-integrals
    title: Length and Area Along a Path
    cards:
      - title: Length adds up speed
        text: |
          In a short time $dt$, a point moves $x'\,dt$ across and $y'\,dt$ up. The hypotenuse is its speed times $dt$, so a curve traced once has the length
          $$L = \int_a^b \sqrt{(x')^2 + (y')^2}\,dt$$
          For $x = t^2/2$ and $y = t^3/3$, the speed is
          $$\sqrt{t^2 + t^4} = |t|\sqrt{1 + t^2}$$
          Keep the absolute value. A speed is never negative, so split the integral wherever the factor inside it changes sign.
      - title: Area is a substitution
        text: |
          The area under a curve is still $\int y\,dx$. Substitute $dx = x'(t)\,dt$, and let $t$ run from the **left** end to the **right** end.

          On $x = t^3$, $y = 1 - t$, the point moves right as $t$ goes from 0 to 1, so
          $$A = \int_0^1 (1 - t) \cdot 3t^2\,dt = \frac14$$
          For a loop that is symmetric about the $x$-axis, find the area under its upper half and double it.
    problems:
      - id: area-under-parametric-arch
        title: The area under a leaning arch
        skill: 4
        variants:
          - {b: 2}
          - {b: 3}
          - {b: 5}
        prompt: |
          For $t \ge 0$, the curve $x = t^2 + t$, $y = @{b}t - t^2$ makes one arch above the $x$-axis. Find the area between the arch and the axis.
        figures:
          - alt: An arch rises steeply from the origin and comes down more gently to the positive x-axis. The region under it is shaded.
            plot: |
              x 0..@{1.125 * (b^2 + b)} "x" bare
              y 0..@{5 * b^2 / 16} "y" bare
              axes height=110 nogrid
              param t^2 + t, @{b}*t - t^2 on=0..@{b} fill
        number:
          answer: (b^4 + b^3) / 6
          slips:
            - value: b^3 / 6
              why: That integrates $y\,dt$. A strip's width is $dx$, which is $(2t + 1)\,dt$.
            - value: b^4 / 6
              why: That takes $dx$ as $2t\,dt$, losing the derivative of the added $t$.
        verify: 'T(s) = (sqrt(1 + 4*s) - 1)/2; near(answer, integrate(f(s) = b*T(s) - T(s)^2, 0, b^2 + b), 1e-5)'
        steps:
          - title: Find the parameter values at the two feet
            text: |
              The height $t(@{b} - t)$ is zero at $t = 0$ and $t = @{b}$. In between, $x$ increases, so the arch is traced from left to right.
          - title: Write a strip's area in terms of t
            text: |
              Its width is $dx = (2t + 1)\,dt$, so we integrate
              $$\begin{aligned} &(@{b}t - t^2)(2t + 1) \\ &= @{poly([-2, 2 * b - 1, b, 0], "t")} \end{aligned}$$
          - title: Integrate between the parameter values
            text: |
              The limits are values of $t$, not of $x$.
              $$\left[-\frac{t^4}{2} + \frac{@{2 * b - 1}t^3}{3} + \frac{@{b}t^2}{2}\right]_0^{@{b}} = @{(b^4 + b^3) / 6}$$
        takeaway: Equal steps in $t$ make strips of unequal width, and the factor $dx/dt$ accounts for that.
      - id: unwinding-thread
        title: The path of an unwinding thread
        skill: 3
        variants:
          - {a: 3, m: 2}
          - {a: 4, m: 3}
          - {a: 5, m: 2}
        prompt: |
          The end of a thread being unwound from a spool follows
          $$\begin{aligned} x &= @{a}(\cos t + t\sin t) \\ y &= @{a}(\sin t - t\cos t) \end{aligned}$$
          How long is its path for $0 \le t \le @{m}\pi$?
        choice:
          right: {value: a * m^2 * pi^2 / 2, text: '$@{a * m^2 / 2}\pi^2$'}
          wrong:
            - value: a * m * pi
              text: $@{a * m}\pi$
              why: That is the speed at the final moment. The length is the integral of the speed.
            - value: a * m^2 * pi^2
              text: $@{a * m^2}\pi^2$
              why: That holds the final speed for the whole time, though the speed builds up from zero.
            - value: a^2 * m^3 * pi^3 / 3
              text: $@{frac(a^2 * m^3, 3)}\pi^3$
              why: That integrates $(x')^2 + (y')^2$ without taking its square root.
        verify: 'X(t) = a*(cos(t) + t*sin(t)); Y(t) = a*(sin(t) - t*cos(t)); w = m*pi/400; near(answer, sumOf(s(j) = hypot(X(j*w) - X((j - 1)*w), Y(j*w) - Y((j - 1)*w)), 1, 400), 1e-3)'
        steps:
          - title: Differentiate both coordinates
            text: |
              The product rule gives three terms in each, and two of them cancel. For $x$, they are $-\sin t + \sin t + t\cos t$.
              $$x' = @{a}t\cos t, \quad y' = @{a}t\sin t$$
          - title: Combine them into a speed
            text: |
              The squares share a factor, and $t$ is not negative.
              $$\sqrt{@{a^2}t^2(\cos^2 t + \sin^2 t)} = @{a}t$$
          - title: Integrate the speed over the interval
            text: |
              The upper limit is squared, $\pi$ included.
              $$L = \left[\frac{@{a}t^2}{2}\right]_0^{@{m}\pi} = @{a * m^2 / 2}\pi^2$$
        takeaway: Simplify each derivative fully before squaring it.
      - id: deriving-cycloid-length
        title: Deriving the length of an arch
        skill: 3
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
        prompt: |
          A point traces this arch for $0 \le t \le 2\pi$, with speed $v$.
          $$\begin{aligned} x &= @{r}(t - \sin t) \\ y &= @{r}(1 - \cos t) \end{aligned}$$
          Order these lines so that each comes from the one before, ending with the length $L$. You may use $1 - \cos t = 2\sin^2(t/2)$.
        order:
          - text: $v^2 = @{r^2}(1 - \cos t)^2 + @{r^2}\sin^2 t$
            why: This adds the squares of the two derivatives, straight from the given equations.
          - text: $v^2 = @{2 * r^2}(1 - \cos t)$
            why: Expanding the square lets $\cos^2 t + \sin^2 t$ collapse to 1.
          - text: $v^2 = @{4 * r^2}\sin^2(t/2)$
            why: The half-angle identity turns the single factor $1 - \cos t$ into a square.
          - text: $v = @{2 * r}\sin(t/2)$
            why: The root of that square needs no absolute value, since $t/2$ is between 0 and $\pi$.
          - text: $L = \big[-@{4 * r}\cos(t/2)\big]_0^{2\pi}$
            why: This integrates the simplified speed.
        verify: 'near(8*r, integrate(f(t) = hypot(r - r*cos(t), r*sin(t)), 0, 2*pi), 1e-5)'
        steps:
          - title: Build the speed from the two rates
            text: |
              They are $@{r}(1 - \cos t)$ and $@{r}\sin t$. Apart from the factor @{r^2}, their squares add up to
              $$\begin{aligned} &1 - 2\cos t + \cos^2 t + \sin^2 t \\ &= 2(1 - \cos t) \end{aligned}$$
          - title: Make a perfect square before taking the root
            text: |
              The identity gives $v^2 = @{4 * r^2}\sin^2(t/2)$. This sine is never negative on the arch, so
              $$v = @{2 * r}\sin(t/2)$$
          - title: Integrate over the arch
            text: |
              Dividing by the inner derivative $\tfrac12$ doubles the coefficient.
              $$L = \Big[-@{4 * r}\cos(t/2)\Big]_0^{2\pi} = @{8 * r}$$
        takeaway: A half-angle identity turns $1 - \cos t$ into a square, which removes the root from a length integral.
      - id: area-under-cycloid
        title: The area under a cycloid
        skill: 4
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 5}
        prompt: |
          What is the area between the $x$-axis and one arch of this cycloid?
          $$\begin{aligned} x &= @{r}(t - \sin t) \\ y &= @{r}(1 - \cos t) \end{aligned}$$
        figures:
          - alt: A wide rounded arch starts at the origin and returns to the x-axis, where the next arch begins. The first is shaded.
            plot: |
              x 0..@{8 * r} "x" bare
              y 0..@{3 * r} "y" bare
              axes equal nogrid
              param @{r}*(t - sin(t)), @{r}*(1 - cos(t)) fill blue
              param @{r}*(t - sin(t)), @{r}*(1 - cos(t)) on=2*pi..8.6 blue
        choice:
          show: '$@{pifrac(it)}$'
          right: {value: 3 * r^2}
          wrong:
            - value: 2 * r
              why: That integrates $y$ with respect to $t$, leaving out the factor $dx/dt$.
            - value: 2 * r^2
              why: That takes $\cos^2 t$ to integrate to 0, as $\cos t$ does. It is never negative, and averages $\tfrac12$.
            - value: 3 * r^2 / 2
              why: That stops at $t = \pi$, which is the top of the arch.
        verify: 'w = pi/150; near(answer*pi, sumOf(s(j) = r*(1 - cos((j - 0.5)*w))*r*(w - sin(j*w) + sin((j - 1)*w)), 1, 300), 1e-3)'
        steps:
          - title: Find the interval that traces one arch
            text: |
              The height is zero when $\cos t = 1$, so one arch takes $0 \le t \le 2\pi$.
          - title: Multiply the height by the width
            text: |
              Here $dx = @{r}(1 - \cos t)\,dt$, which repeats the factor in $y$.
              $$A = @{r^2}\int_0^{2\pi} (1 - \cos t)^2\,dt$$
          - title: Expand and integrate over the period
            text: |
              The square is $1 - 2\cos t + \cos^2 t$. Over a full period the cosine integrates to 0, and $\cos^2 t = \tfrac12(1 + \cos 2t)$ integrates to $\pi$.
              $$A = @{r^2}(2\pi - 0 + \pi) = @{3 * r^2}\pi$$
        takeaway: Over a full period, a sine or cosine averages zero and its square averages one half.
      - id: area-of-teardrop
        title: The area inside a loop
        skill: 4
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 5}
        prompt: |
          The curve $x = @{r^2} - t^2$, $y = @{r^2}t - t^3$ makes one loop. What area does the loop enclose?
        figures:
          - alt: A curve crosses itself at the origin and makes a shaded teardrop loop to the right, symmetric about the x-axis.
            plot: |
              x @{-0.5 * r^2}..@{1.25 * r^2} "x" bare
              y @{-0.5 * r^3}..@{0.5 * r^3} "y" bare
              axes height=140 nogrid
              param @{r^2} - t^2, @{r^2}*t - t^3 on=@{-1.25 * r}..@{1.25 * r} blue
              param @{r^2} - t^2, @{r^2}*t - t^3 on=@{-r}..@{r} fill blue
        choice:
          show: '$@{frac(it)}$'
          right: {value: 8 * r^5 / 15}
          wrong:
            - value: 4 * r^5 / 15
              why: That is only the half above the $x$-axis.
            - value: r^4 / 2
              why: That doubles the integral of $y\,dt$, without the factor $dx/dt$ that gives each strip its width.
            - value: 16 * r^5 / 15
              why: That doubles the integral from $-@{r}$ to @{r}, which already covers both halves.
        verify: 'near(answer, 2*integrate(f(s) = s*sqrt(r^2 - s), 0, r^2), 1e-4)'
        steps:
          - title: Find the parameter values for the upper half
            text: |
              The height $t(@{r^2} - t^2)$ is positive for $0 < t < @{r}$. The left end is the origin, at $t = @{r}$, and the right end is at $t = 0$. Negative values of $t$ give the mirror image.
          - title: Integrate from the left end to the right
            text: |
              With $dx = -2t\,dt$, the limits run from @{r} down to 0. Swapping them absorbs the minus sign.
              $$\int_0^{@{r}} (@{2 * r^2}t^2 - 2t^4)\,dt$$
          - title: Evaluate and include the lower half
            text: |
              By symmetry, the loop has twice that area.
              $$2\left(\frac{@{2 * r^5}}{3} - \frac{@{2 * r^5}}{5}\right) = @{frac(8 * r^5, 15)}$$
        takeaway: If a curve is traced from right to left, run the parameter backward to get a positive area.
      - id: length-of-astroid
        title: The length of a four-pointed star
        skill: 3
        kind: chain
        variants:
          - {a: 2}
          - {a: 4}
          - {a: 5}
        prompt: |
          Find the length of the closed curve $x = @{a}\cos^3 t$, $y = @{a}\sin^3 t$, for $0 \le t \le 2\pi$.
        figures:
          - alt: A star has four sharp points on the axes, each @{a} from the origin, joined by arcs that bow inward.
            plot: |
              x @{-2 * a}..@{2 * a} "x" bare
              y @{-1.25 * a}..@{1.25 * a} "y" bare
              axes equal nogrid
              param @{a}*cos(t)^3, @{a}*sin(t)^3
        number:
          answer: 6 * a
          slips:
            - value: '0'
              why: That drops the absolute value from the speed, so the four arcs cancel in pairs.
            - value: 1.5 * a
              why: That is the arc in one quadrant only.
        verify: 'X(t) = a*cos(t)^3; Y(t) = a*sin(t)^3; w = pi/200; near(answer, sumOf(s(j) = hypot(X(j*w) - X((j - 1)*w), Y(j*w) - Y((j - 1)*w)), 1, 400), 1e-3)'
        steps:
          - title: Square the two rates and factor
            text: |
              Write $c = \cos t$ and $s = \sin t$. Then $x' = -@{3 * a}c^2s$ and $y' = @{3 * a}s^2c$, and their squares add up to
              $$@{9 * a^2}s^2c^2(c^2 + s^2) = @{9 * a^2}s^2c^2$$
          - title: Take the root without losing the sign
            text: |
              The speed is $@{3 * a}|\sin t\cos t|$. The product inside changes sign at each point of the star, so work in the first quadrant, where it is positive.
              $$\left[\frac{@{3 * a}\sin^2 t}{2}\right]_0^{\pi/2} = @{1.5 * a}$$
          - title: Use the symmetry of the star
            text: |
              Its four arcs are reflections of one another.
              $$L = 4 \times @{1.5 * a} = @{6 * a}$$
        takeaway: The root of a square is an absolute value, which matters whenever a curve stops at a sharp point.
  - id: polar-calculus
    title: Polar Slopes and Areas
    cards:
      - title: The angle is the parameter
        text: |
          A polar curve $r = f(\theta)$ is the parametric curve $x = r\cos\theta$, $y = r\sin\theta$. Writing $r'$ for $dr/d\theta$, the product rule gives
          $$\frac{dy}{dx} = \frac{r'\sin\theta + r\cos\theta}{r'\cos\theta - r\sin\theta}$$
          On the spiral $r = \theta$ at $\theta = \pi$, the top is $-\pi$ and the bottom is $-1$, so the slope is $\pi$.

          A zero on top, with none underneath, gives a horizontal tangent. That is where to look for a curve's highest and lowest points.
      - title: Area comes in wedges
        text: |
          A thin wedge of angle $d\theta$ is nearly a sector of a circle, with area $\tfrac12 r^2\,d\theta$. The spiral $r = \theta$ sweeps out the shaded region as $\theta$ goes from 0 to $\pi$, so
          $$A = \int_0^{\pi} \frac{\theta^2}{2}\,d\theta = \frac{\pi^3}{6}$$
          Choose limits that cover the region once. A loop through the origin runs between consecutive zeros of $r$. If the boundary passes from one curve to another, split the integral at that angle.
        figures:
          - alt: A spiral leaves the origin and arches over to the negative x-axis. The region under it is shaded, and one thin wedge from the origin is highlighted.
            plot: |
              x -3.6..1.4 "x" bare
              y -0.2..2.2 "y" bare
              axes equal nogrid
              polar t on=0..pi fill blue
              polygon 0,0 2.3*cos(2.3),2.3*sin(2.3) 2.42*cos(2.42),2.42*sin(2.42) fill orange
    problems:
      - id: slope-on-exponential-spiral
        title: The slope of a spiral
        skill: 5
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          Find the slope of the line tangent to the polar curve $r = e^{@{k}\theta}$ at $\theta = \pi/4$.
        number:
          answer: (k + 1) / (k - 1)
          slips:
            - value: (k - 1) / (k + 1)
              why: That divides $dx/d\theta$ by $dy/d\theta$, giving run over rise.
            - value: '1'
              why: That is the slope of the ray from the origin to the point. The spiral cuts across that ray.
        verify: 'near(answer, slope(Y(t) = exp(k*t)*sin(t), pi/4)/slope(X(t) = exp(k*t)*cos(t), pi/4), 1e-4)'
        steps:
          - title: Write the curve in rectangular coordinates
            text: |
              A slope compares changes in $y$ and $x$, not in $r$ and $\theta$.
              $$x = e^{@{k}\theta}\cos\theta, \quad y = e^{@{k}\theta}\sin\theta$$
          - title: Divide their derivatives
            text: |
              The product rule leaves the factor $e^{@{k}\theta}$ in every term, so it cancels.
              $$\frac{dy}{dx} = \frac{@{k}\sin\theta + \cos\theta}{@{k}\cos\theta - \sin\theta}$$
          - title: Evaluate at the given angle
            text: |
              At $\pi/4$ the sine and cosine are equal, so they cancel too.
              $$\frac{@{k} + 1}{@{k} - 1} = @{(k + 1) / (k - 1)}$$
        takeaway: Convert to $x$ and $y$ before finding a polar slope, since $dr/d\theta$ is not the slope.
      - id: area-of-limacon-half
        title: The area of part of a limaçon
        skill: 6
        variants:
          - {a: 3, b: 2}
          - {a: 5, b: 2}
          - {a: 5, b: 4}
        let:
          P: a^2 / 2 + b^2 / 4
        prompt: |
          Find the area inside the polar curve $r = @{a} + @{b}\sin\theta$ and above the $x$-axis.
        figures:
          - alt: A rounded closed curve surrounds the origin and reaches farther up than down. The part of its interior above the x-axis is shaded.
            plot: |
              x @{-2 * a - 1}..@{2 * a + 1} "x" bare
              y @{b - a - 1.5}..@{a + b + 1} "y" bare
              axes equal nogrid
              polar @{a} + @{b}*sin(t) blue
              polar @{a} + @{b}*sin(t) on=0..pi fill blue
        number:
          answer: P * pi + 2 * a * b
          decimals: 2
          slips:
            - value: P * pi
              why: That is half of the whole area. Over half a turn, the middle term of $r^2$ does not integrate to zero.
            - value: 2 * P * pi + 4 * a * b
              why: That integrates $r^2$ without the $\tfrac12$ from the area of a sector.
        verify: 'R(t) = a + b*sin(t); w = pi/400; near(answer, sumOf(s(j) = R(j*w)*R((j - 1)*w)*sin(w)/2, 1, 400), 1e-4)'
        steps:
          - title: Choose the angles that sweep the region
            text: |
              The radius is always positive, so the upper part is swept by $0 \le \theta \le \pi$.
              $$A = \frac12\int_0^{\pi} (@{a} + @{b}\sin\theta)^2\,d\theta$$
          - title: Expand the square
            text: |
              It has three terms.
              $$@{a^2} + @{2 * a * b}\sin\theta + @{b^2}\sin^2\theta$$
              On $[0, \pi]$, the sine integrates to 2, and $\sin^2\theta = \tfrac12(1 - \cos 2\theta)$ integrates to $\pi/2$.
          - title: Add the three integrals and halve
            text: |
              Each is multiplied by its coefficient.
              $$\tfrac12(@{a^2}\pi + @{4 * a * b} + @{b^2 / 2}\pi) \approx @{fix(P * pi + 2 * a * b, 2)}$$
        takeaway: Before halving a whole area, check that the region is symmetric about the dividing line.
      - id: top-of-cardioid
        title: The highest point of a cardioid
        skill: 5
        kind: chain
        variants:
          - {a: 4}
          - {a: 2}
          - {a: 8}
        prompt: |
          The cardioid $r = @{a}(1 + \cos\theta)$ has one horizontal tangent line above the $x$-axis. What is its equation?
        choice:
          show: '$y = @{surd(round(it^2, 6))}$'
          right: {value: 3 * sqrt(3) * a / 4}
          wrong:
            - value: a
              why: That is the height at $\theta = \pi/2$. The curve is higher to the right of the $y$-axis.
            - value: 3 * a / 2
              why: That is $r$ at the point of contact. The height is $r\sin\theta$.
            - value: 2 * a
              why: That is the greatest $r$, where $dr/d\theta = 0$. That point lies on the $x$-axis.
        verify: 'Y(t) = a*(1 + cos(t))*sin(t); near(answer, Y(argmax(Y, 0, pi)), 1e-5)'
        steps:
          - title: Find how the height changes with the angle
            text: |
              The height is $y = @{a}(1 + \cos\theta)\sin\theta$. Use the product rule, then replace $\sin^2\theta$ by $1 - \cos^2\theta$.
              $$\frac{dy}{d\theta} = @{a}(2\cos^2\theta + \cos\theta - 1)$$
          - title: Find where it stops changing
            text: |
              This is a quadratic in the cosine.
              $$(2\cos\theta - 1)(\cos\theta + 1) = 0$$
              A cosine of $-1$ gives the origin. Above the axis, that leaves $\theta = \pi/3$, where $dx/d\theta$ is not zero.
          - title: Find the height at that angle
            text: |
              The radius there is @{1.5 * a}.
              $$y = @{1.5 * a} \cdot \frac{\sqrt{3}}{2} = @{surd(3, 3 * a / 4)}$$
            figures:
              - alt: A dashed horizontal line touches the top of the cardioid, at the end of a ray at 60 degrees.
                plot: |
                  x @{-1.5 * a}..@{3 * a} "x" bare
                  y @{-1.5 * a}..@{1.75 * a} "y" bare
                  axes equal nogrid
                  polar @{a}*(1 + cos(t))
                  hline @{a}*3*sqrt(3)/4
                  line 0,0 @{0.75 * a},@{a}*3*sqrt(3)/4 orange
                  point @{0.75 * a},@{a}*3*sqrt(3)/4
        takeaway: The highest point of a polar curve maximizes $r\sin\theta$, which need not happen straight above the origin.
      - id: area-of-figure-eight
        title: The area of a figure eight
        skill: 6
        kind: chain
        variants:
          - {k: 12}
          - {k: 18}
          - {k: 50}
        prompt: |
          Find the total area enclosed by the polar curve $r^2 = @{k}\cos(2\theta)$.
        figures:
          - alt: A figure eight lies along the x-axis, with two equal shaded loops that meet at the origin.
            plot: |
              x @{-ceil(1.2 * sqrt(k))}..@{ceil(1.2 * sqrt(k))} "x" bare
              y @{-ceil(0.45 * sqrt(k))}..@{ceil(0.45 * sqrt(k))} "y" bare
              axes equal nogrid
              param sqrt(@{k})*cos(t)/(1 + sin(t)^2), sqrt(@{k})*sin(t)*cos(t)/(1 + sin(t)^2) fill
        number:
          answer: k
          slips:
            - value: '0'
              why: That integrates over a full turn, including angles where $r^2$ would be negative and there is no curve.
            - value: k / 2
              why: That is one of the two loops.
            - value: 2 * k
              why: That integrates $\cos 2\theta$ as $\sin 2\theta$, without dividing by 2.
        verify: 'near(answer, sumOf(s(j) = 0.5*max(0, k*cos(2*(j - 0.5)*pi/400))*pi/400, 1, 800), 1e-3)'
        steps:
          - title: Find the angles at which the curve exists
            text: |
              A square cannot be negative, so we need $\cos 2\theta \ge 0$. The right loop runs between the zeros at $\theta = -\pi/4$ and $\theta = \pi/4$.
          - title: Find the area of one loop
            text: |
              The equation already gives $r^2$, so it is not squared again.
              $$\begin{aligned} &\frac12\int_{-\pi/4}^{\pi/4} @{k}\cos 2\theta\,d\theta \\ &= \frac{@{k}}{4}\Big[\sin 2\theta\Big]_{-\pi/4}^{\pi/4} = @{k / 2} \end{aligned}$$
          - title: Add the mirror image
            text: |
              Replacing $\theta$ by $\pi - \theta$ leaves the equation unchanged, so the left loop is the same size. The total is $2 \times @{k / 2} = @{k}$.
        takeaway: When a curve is given by $r^2$, integrate only over the angles where that square is not negative.
      - id: overlap-of-unequal-circles
        title: Where two circles overlap
        skill: 6
        kind: chain
        variants:
          - {a: 2}
          - {a: 4}
          - {a: 6}
        let:
          U: a^2 / 2 * (pi / 6 - sqrt(3) / 8)
          W: 3 * a^2 / 2 * (pi / 12 - sqrt(3) / 8)
        prompt: |
          Find the area of the region inside both of the circles $r = @{a}\sin\theta$ and $r = @{a}\sqrt{3}\cos\theta$.
        figures:
          - alt: A smaller circle sits above the origin and a larger one lies to its right. Both pass through the origin, and their lens-shaped overlap in the first quadrant is shaded.
            plot: |
              x @{-a}..@{2.25 * a} "x" bare
              y @{-a}..@{1.25 * a} "y" bare
              axes equal nogrid
              polar @{a}*min(sin(t), sqrt(3)*cos(t)) on=0..pi/2 fill green thin
              polar @{a}*sin(t) on=0..pi blue
              polar @{a}*sqrt(3)*cos(t) on=0..pi orange
        number:
          answer: U + W
          decimals: 2
          slips:
            - value: U
              why: That stops at the crossing. The thin piece from $\pi/3$ to $\pi/2$ is inside both circles too.
            - value: 2 * U
              why: That doubles one piece, but the circles differ in size, so the two pieces are not equal.
            - value: a^2 * pi / 2 - U - W
              why: That follows the farther circle at each angle, which covers everything in the quadrant inside either one.
        verify: 'near(answer, sumOf(s(j) = 0.5*min(a*sin(j*pi/1200), a*sqrt(3)*cos(j*pi/1200))^2*pi/1200, 1, 600), 1e-3)'
        steps:
          - title: Find where the boundary changes circles
            text: |
              Equal radii give $\tan\theta = \sqrt{3}$, so $\theta = \pi/3$. A ray from the origin leaves the region at the **nearer** circle. That is the sine circle before $\pi/3$, and the cosine circle from there to $\pi/2$.
          - title: Sweep the part bounded by the sine circle
            text: |
              Here $\tfrac12 r^2 = @{a^2 / 2}\sin^2\theta$. With the half-angle identity,
              $$@{a^2 / 2}\left[\frac{\theta}{2} - \frac{\sin 2\theta}{4}\right]_0^{\pi/3} \approx @{fix(U, 4)}$$
          - title: Sweep the part bounded by the cosine circle
            text: |
              Now $\tfrac12 r^2 = @{3 * a^2 / 2}\cos^2\theta$.
              $$@{3 * a^2 / 2}\left[\frac{\theta}{2} + \frac{\sin 2\theta}{4}\right]_{\pi/3}^{\pi/2} \approx @{fix(W, 4)}$$
          - title: Add the two pieces
            text: |
              They lie on opposite sides of the ray $\theta = \pi/3$, so they do not overlap.
              $$@{fix(U, 4)} + @{fix(W, 4)} \approx @{fix(U + W, 2)}$$
        takeaway: For an overlap, follow whichever curve is nearer the origin, and switch where they cross.
