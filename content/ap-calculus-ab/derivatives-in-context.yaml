skills:
  - Say what a derivative means in context, with its units
  - Find velocity and acceleration, and tell when a particle speeds up
  - Differentiate a geometric formula with respect to time
  - Solve related rates problems about distance, area and volume
  - Estimate with a tangent line and tell whether the estimate is high or low
  - Use L'Hospital's rule on an indeterminate quotient
lessons:
  - id: rates-and-motion
    title: Rates and Motion
    cards:
      - title: What a derivative says
        text: |
          A derivative is a rate **at one instant**, measured in output units per input unit. If $W(t)$ is a mass in grams after $t$ days, then $W'(5) = 3$ says that on day 5 the mass is growing at 3 grams per day.

          The second derivative describes the rate itself. So $W''(5) = -0.2$ says that this growth rate is dropping at 0.2 gram per day per day. The mass still rises, but more slowly.
      - title: When the function is already a rate
        text: |
          Check the units before you differentiate. If water enters a pond at $E(t)$ and leaves at $L(t)$ liters per hour, those are already rates. The volume $V$ obeys
          $$V' = E - L, \quad V'' = E' - L'$$
          With $E = 9$ and $L = 12$, the volume is falling at 3 liters per hour, even if the inflow is picking up.
      - title: Speeding up and slowing down
        text: |
          For a particle at position $x(t)$, the velocity is $v = x'$ and the acceleration is $a = v'$. It moves right when $v > 0$, and it turns around only where $v$ **changes sign**.

          Speed is $|v|$. The particle speeds up when $v$ and $a$ have the same sign, and slows down when their signs differ. If $v(t) = t^2 - 9$, then $v(2) = -5$ and $a(2) = 4$. It is moving left and slowing down.
    problems:
      - id: headlines-as-signs
        title: Turning reports into derivative signs
        skill: 1
        prompt: |
          A reservoir's level at time $t$ is $L(t)$. Match each report to the signs that it describes.
        match:
          - left: The rise is speeding up
            right: $L' > 0,\ L'' > 0$
            why: The rate is positive and growing.
          - left: The rise is tapering off
            right: $L' > 0,\ L'' < 0$
            why: The rate is positive but shrinking toward 0.
          - left: The drop is getting faster
            right: $L' < 0,\ L'' < 0$
            why: The rate is negative and becoming more negative.
          - left: The drop is easing
            right: $L' < 0,\ L'' > 0$
            why: The rate is negative and climbing toward 0.
        steps:
          - title: Find the direction of the level
            text: |
              A rise means $L' > 0$ and a drop means $L' < 0$, however quickly either happens.
          - title: Follow the rate during a rise
            text: |
              A rate that goes from 1 to 3 is increasing, so a quickening rise has $L'' > 0$. A tapering rise, from 3 to 1, has $L'' < 0$.
          - title: Follow the rate during a drop
            text: |
              A faster drop takes the rate from $-1$ to $-3$, which is a decrease, so $L'' < 0$. An easing drop takes it from $-3$ to $-1$, so $L'' > 0$.
        takeaway: A change gathers pace when the first two derivatives share a sign, and fades when their signs differ.
      - id: derivative-of-a-rate
        title: The meaning of a rate's derivative
        skill: 1
        variants:
          - {t: 3, r: 40}
          - {t: 5, r: 65}
        prompt: |
          Visitors enter a museum at a rate of $R(t)$ people per hour, $t$ hours after it opens. What does $R'(@{t}) = -@{r}$ say about the moment $t = @{t}$?
        choice:
          right: The entry rate is falling at @{r} people per hour per hour
          wrong:
            - text: The number of people inside is falling at @{r} people per hour
              why: That treats $R$ as a head count. It is already a rate, and it says nothing about people who leave.
            - text: The entry rate is @{r} people per hour lower than at opening
              why: That describes $R(@{t}) - R(0)$, a change over @{t} hours. A derivative describes one instant.
            - text: Exactly @{r} fewer people entered this hour than the hour before
              why: That compares totals over two whole hours, which a derivative at one instant does not determine.
        steps:
          - title: Identify what the function itself measures
            text: |
              Its unit is people per hour, so $R$ is the pace at which visitors come in, not the size of the crowd.
          - title: Build the derivative's unit
            text: |
              Differentiating divides the output unit by the input unit. People per hour, divided by hours, is people per hour per hour.
          - title: Read the sign and the time
            text: |
              The minus sign says that the pace is slackening at $t = @{t}$, by @{r} people per hour per hour. Visitors may well still be arriving.
        takeaway: The derivative of a rate tells you how the rate is changing, not how the amount is changing.
      - id: acceleration-at-the-turn
        title: Acceleration at a change of direction
        skill: 2
        kind: chain
        variants:
          - {k: 2, p: 1, q: 4}
          - {k: 3, p: 2, q: 7}
          - {k: -2, p: 2, q: 6}
        prompt: |
          A particle moves along a line with velocity $v(t) = @{k}(t - @{p})^2(t - @{q})$, in cm/s, at time $t \ge 0$ seconds. What is its acceleration at the moment when it changes direction?
        number:
          answer: k * (q - p)^2
          unit: cm/s²
          slips:
            - value: '0'
              why: That is the acceleration at $t = @{p}$. The particle pauses there, but its velocity keeps the same sign.
            - value: q
              why: That is the time of the turn. The acceleration is $v'$ at that time.
            - value: 2 * k * (q - p)
              why: That multiplies the derivatives of the two factors in place of using the product rule.
        verify: 'v(t) = k*(t - p)^2*(t - q); v(q - 0.1)*v(q + 0.1) < 0 and near(answer, slope(v, q))'
        steps:
          - title: Find where the velocity changes sign
            text: |
              The velocity is 0 at $t = @{p}$ and $t = @{q}$. A squared factor never changes sign, so at @{p} the particle only pauses. It turns at $t = @{q}$.
          - title: Differentiate the velocity
            text: |
              Keep the factors and use the product rule.
              $$\begin{aligned} a(t) = {}& @{2 * k}(t - @{p})(t - @{q}) \\ & @{signed(k)}(t - @{p})^2 \end{aligned}$$
          - title: Evaluate it at the turn
            text: |
              The term with $t - @{q}$ vanishes.
              $$a(@{q}) = @{k}(@{q - p})^2 = @{k * (q - p)^2}\ \text{cm/s}^2$$
        takeaway: A zero velocity marks a change of direction only if the velocity changes sign there.
      - id: motion-from-position-graph
        title: Reading motion from a position graph
        skill: 2
        kind: chain
        variants:
          - {way: left, pace: slowing down, key: third}
          - {way: left, pace: speeding up, key: second}
          - {way: right, pace: slowing down, key: first}
        prompt: |
          The graph shows the **position** $x(t)$ of a particle on the $x$-axis. It has horizontal tangents at $t = 2$ and $t = 6$, and an inflection point at $t = 4$. On which interval is the particle moving @{way} and @{pace}?
        figures:
          - alt: Position rises from 0 to a peak at t = 2, falls through 0 at t = 4 to a trough at t = 6, and rises to 0 at t = 8. The curve bends downward before t = 4 and upward after.
            plot: |
              x 0..8 "t" step=2
              y -4..4 "x(t)" step=2
              fn 3*sin(pi*x/4)
        choice:
          pick: key
          options:
            - id: first
              text: $0 < t < 2$
              why: The acceleration is negative here, but direction comes from the slope, which is positive. The particle moves right.
            - id: second
              text: $2 < t < 4$
              why: That reads the graph as a velocity that is falling toward 0. It shows position, and it falls ever more steeply, so the particle speeds up to the left.
            - id: third
              text: $4 < t < 6$
              why: Distance from the time axis is not speed. The graph falls while flattening, so the particle moves left and slows down.
            - id: fourth
              text: $6 < t < 8$
              why: A negative position is not a negative velocity. The graph rises while steepening, so the particle speeds up to the right.
        verify: 'T = answer == "first" ? 1 : (answer == "second" ? 3 : (answer == "third" ? 5 : 7)); v(u) = slope(X(t) = 3*sin(pi*t/4), u); ((v(T) < 0) == (way == "left")) and ((abs(v(T + 0.1)) < abs(v(T))) == (pace == "slowing down"))'
        steps:
          - title: Get the direction from the slope
            text: |
              Velocity is the slope of position. The graph rises on $(0, 2)$ and $(6, 8)$, where the particle moves right. It falls on $(2, 6)$, where the particle moves left.
          - title: Get the speed from the steepness
            text: |
              The graph flattens as it nears each horizontal tangent, so the particle slows on $(0, 2)$ and $(4, 6)$. It steepens, and the particle speeds up, on $(2, 4)$ and $(6, 8)$.
          - title: Find the interval on both lists
            text: |
              Moving @{way} and @{pace} happen together only for $@{key == "first" ? 0 : (key == "second" ? 2 : 4)} < t < @{key == "first" ? 2 : (key == "second" ? 4 : 6)}$.
        takeaway: On a position graph, the sign of the slope is the direction and its steepness is the speed.
      - id: grain-in-and-out
        title: How a stored amount is changing
        skill: 1
        kind: chain
        variants:
          - {k: 20, c: 10, key: upslow}
          - {k: 40, c: 70, key: downslow}
          - {k: 12, c: 15, key: downfast}
        let:
          N: 2 * k - c - 16
          S: k / 4 - 8
        prompt: |
          At time $t$ hours, grain enters a silo at $E(t) = @{k}\sqrt{t}$ tons per hour and leaves at $L(t) = t^2 + @{c}$ tons per hour. Which describes the amount of grain in the silo at $t = 4$?
        choice:
          pick: key
          options:
            - id: upfast
              text: Rising more and more quickly
              why: That looks only at the inflow, which is positive and growing. The outflow must be subtracted from it.
            - id: upslow
              text: Rising more and more slowly
              why: The direction comes from comparing the rates themselves, not their derivatives. Here $E(4) = @{2 * k}$ is less than $L(4) = @{c + 16}$.
            - id: downfast
              text: Falling more and more quickly
              why: That needs both the net rate and its derivative to be negative. They are $@{N}$ and $@{S}$, and one sign does not decide the other.
            - id: downslow
              text: Falling more and more slowly
              why: A negative second derivative does not mean a slower fall. That needs a negative net rate that is increasing, and here the net rate is decreasing.
        verify: 'A(u) = integrate(n(t) = k*sqrt(t) - t^2 - c, 1, u); d1 = A(4) - A(3.9); d2 = A(4.1) - A(4); answer == concat(d1 > 0 ? "up" : "down", abs(d2) > abs(d1) ? "fast" : "slow")'
        steps:
          - title: Find the net rate
            text: |
              Both functions are already rates, so the amount $A$ has $A' = E - L$. In tons per hour,
              $$A'(4) = @{2 * k} - @{c + 16} = @{N}$$
          - title: Find how the net rate is changing
            text: |
              Differentiate both rates to get $A''$, in tons per hour per hour.
              $$A''(4) = \frac{@{k}}{2\sqrt{4}} - 2(4) = @{S}$$
          - title: Read the two signs together
            text: |
              The amount is @{N > 0 ? "rising" : "falling"}. The two derivatives have @{N * S > 0 ? "the same sign, so the net rate is moving away from 0 and the change is getting quicker" : "opposite signs, so the net rate is moving toward 0 and the change is getting slower"}.
        takeaway: Inflow minus outflow is the amount's first derivative, and differentiating that gives its second.
      - id: when-speed-increases
        title: All the times when a particle speeds up
        skill: 2
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          For $t > 0$, a particle on the $x$-axis has position $x(t) = @{k^2}te^{-t/@{k}}$. What are all the times at which its **speed** is increasing?
        choice:
          right:
            value: '[0, 1, 0]'
            text: $@{k} < t < @{2 * k}$
          wrong:
            - value: '[0, 0, 1]'
              text: $t > @{2 * k}$
              why: That is when the velocity is increasing. It is negative then, so rising toward 0 lowers the speed.
            - value: '[1, 0, 0]'
              text: $0 < t < @{k}$
              why: That is when the position is increasing. The particle moves right then, but it is slowing to a stop.
            - value: '[1, 0, 1]'
              text: $0 < t < @{k}$ and $t > @{2 * k}$
              why: On those intervals the velocity and acceleration have opposite signs, so the particle is slowing down.
        verify: 's(u) = abs(slope(X(t) = k^2*t*exp(-t/k), u)); answer == map([0.5*k, 1.5*k, 3*k], up(u) = s(u + 0.01) > s(u) ? 1 : 0)'
        steps:
          - title: Find the velocity and its sign
            text: |
              Use the product rule, and factor out the exponential, which is always positive.
              $$\begin{aligned} v &= @{k^2}e^{-t/@{k}} - @{k}te^{-t/@{k}} \\ &= @{k}(@{k} - t)e^{-t/@{k}} \end{aligned}$$
              So $v$ is positive before $t = @{k}$ and negative after.
          - title: Find the acceleration and its sign
            text: |
              Differentiate the factored velocity in the same way.
              $$\begin{aligned} a &= -@{k}e^{-t/@{k}} - (@{k} - t)e^{-t/@{k}} \\ &= (t - @{2 * k})e^{-t/@{k}} \end{aligned}$$
              So $a$ is negative before $t = @{2 * k}$ and positive after.
          - title: Look for matching signs
            text: |
              Speed grows when the acceleration points the way that the particle is moving.

              | Interval | $v$ | $a$ | Speed |
              |---|---|---|---|
              | $(0, @{k})$ | $+$ | $-$ | falls |
              | $(@{k}, @{2 * k})$ | $-$ | $-$ | rises |
              | $(@{2 * k}, \infty)$ | $-$ | $+$ | falls |
        takeaway: Speed increases exactly where velocity and acceleration share a sign, even if both are negative.
  - id: related-rates
    title: Related Rates
    cards:
      - title: Every changing length has a rate
        text: |
          When the quantities in a formula change with time, differentiate both sides with respect to $t$. The chain rule attaches a rate to each variable, and a product of two variables needs the product rule. For a box with a square base, $V = s^2h$ gives
          $$\frac{dV}{dt} = 2sh\frac{ds}{dt} + s^2\frac{dh}{dt}$$
          A shrinking quantity has a negative rate, and a fixed one has rate 0. Angles must be in radians.
      - title: Relate, differentiate, then substitute
        text: |
          Write an equation that holds at **all** times, often from the Pythagorean theorem, similar triangles or a volume formula. Differentiate it. Only then put in the values for your instant.

          A cube's volume grows at 24 cm³/s. From $V = s^3$,
          $$\frac{dV}{dt} = 3s^2\frac{ds}{dt}$$
          When $s = 2$ cm, the edge grows at $24/12 = 2$ cm/s. You can now carry that rate into another formula, such as the cube's surface area.
      - title: Remove a variable with similar triangles
        text: |
          If an equation holds a variable whose rate you do not know, eliminate it before differentiating.

          Liquid in a cone-shaped cup, 12 cm deep with a top radius of 4 cm, forms a smaller copy of the cup. So $r/h = 4/12$ at every depth, and $r = h/3$. Then
          $$V = \frac{\pi}{3}r^2h = \frac{\pi}{27}h^3$$
          Its derivative $dV/dt$ is the **net** rate: whatever flows in minus whatever flows out.
    problems:
      - id: rolling-clay
        title: A cylinder that keeps its volume
        skill: 3
        prompt: |
          A lump of clay is rolled so that it stays a cylinder of constant volume $V = \pi r^2h$, while its radius $r$ and length $h$ change. Which expression equals $dh/dt$?
        choice:
          right: $-\dfrac{2h}{r}\,\dfrac{dr}{dt}$
          wrong:
            - text: $-\dfrac{h}{r}\,\dfrac{dr}{dt}$
              why: That loses the 2 from differentiating $r^2$. The radius counts twice in the volume.
            - text: $\dfrac{2h}{r}\,\dfrac{dr}{dt}$
              why: That drops the sign when moving a term across. At a fixed volume, the length must grow as the radius shrinks.
            - text: $-2\pi rh\,\dfrac{dr}{dt}$
              why: That equals $\pi r^2\,dh/dt$. It still has to be divided by $\pi r^2$.
        steps:
          - title: Differentiate the volume with respect to time
            text: |
              Both $r^2$ and $h$ change, so the product rule gives two terms.
              $$\frac{dV}{dt} = 2\pi rh\frac{dr}{dt} + \pi r^2\frac{dh}{dt}$$
          - title: Use the fact that no clay is lost
            text: |
              A constant volume has $dV/dt = 0$, so the two terms must offset each other.
              $$\pi r^2\frac{dh}{dt} = -2\pi rh\frac{dr}{dt}$$
          - title: Isolate the rate of the length
            text: |
              Dividing by $\pi r^2$ cancels $\pi$ and one factor of $r$.
              $$\frac{dh}{dt} = -\frac{2h}{r}\,\frac{dr}{dt}$$
        takeaway: A quantity that stays constant has derivative zero, and that ties the other rates together.
      - id: along-a-hyperbola
        title: Distance from the origin along a curve
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 4, u: 6}
          - {a: 8, b: 6, u: 4}
          - {a: 4, b: 3, u: 12}
        let:
          w: -b * u / a
          D: sqrt(a^2 + b^2)
        prompt: |
          A point moves along the curve $xy = @{a * b}$, with coordinates in centimeters. As it passes $(@{a}, @{b})$, its $x$-coordinate is increasing at @{u} cm/s. What is the rate of change of its distance from the origin? Give a negative number for a decrease.
        number:
          answer: (a * u + b * w) / D
          unit: cm/s
          slips:
            - value: a * u / D
              why: That holds $y$ fixed. To stay on the curve, $y$ must fall as $x$ grows.
            - value: (a * u - b * w) / D
              why: That makes $dy/dt$ positive. With $xy$ constant, the coordinates move in opposite directions.
        verify: near(answer, slope(d(t) = hypot(a + t, a*b/(a + t)), 0)*u)
        steps:
          - title: Get the missing rate from the curve
            text: |
              The product $xy$ is constant, so $y\,dx/dt + x\,dy/dt = 0$.
              $$\frac{dy}{dt} = -\frac{@{b} \cdot @{u}}{@{a}} = @{w}\ \text{cm/s}$$
          - title: Relate the distance to the coordinates
            text: |
              The distance $D$ always obeys $D^2 = x^2 + y^2$. Differentiate and divide by 2.
              $$D\frac{dD}{dt} = x\frac{dx}{dt} + y\frac{dy}{dt}$$
          - title: Substitute this instant
            text: |
              At this point $D = \sqrt{@{a^2} + @{b^2}} = @{D}$ cm.
              $$\begin{aligned} \frac{dD}{dt} &= \frac{@{a}(@{u}) + @{b}(@{w})}{@{D}} \\ &= @{(a * u + b * w) / D}\ \text{cm/s} \end{aligned}$$
        takeaway: A path's equation links the rates of the two coordinates, so one of them gives you the other.
      - id: hinged-triangle
        title: The area of a hinged triangle
        skill: 3
        variants:
          - {a: 8, b: 10, w: 0.2}
          - {a: 6, b: 12, w: 0.5}
          - {a: 10, b: 12, w: 0.1}
        let:
          R: a * b * w / 4
        prompt: |
          Two sides of a triangle have fixed lengths of @{a} cm and @{b} cm. The angle $\theta$ between them increases at @{w} radian per second. What is the rate of change of the area, in cm²/s, when $\theta = 2\pi/3$? A triangle with sides $a$ and $b$ around an angle $\theta$ has area $\frac12 ab\sin\theta$.
        choice:
          show: $@{it}$
          right: {value: -R}
          wrong:
            - value: R
              why: That takes $\cos(2\pi/3)$ to be positive. Past a right angle, opening the hinge flattens the triangle.
            - value: R * sqrt(3)
              text: $@{R}\sqrt{3}$
              why: That multiplies the area itself by the angle's rate. The sine must be differentiated to a cosine.
            - value: -a * b / 4
              why: That is the change in area per radian. Multiplying by $d\theta/dt$ turns it into a change per second.
        verify: near(answer, slope(A(t) = det([[a, 0], [b*cos(2*pi/3 + w*t), b*sin(2*pi/3 + w*t)]])/2, 0))
        steps:
          - title: Substitute only what never changes
            text: |
              The side lengths are fixed, but the angle must stay a variable.
              $$A = \tfrac12(@{a})(@{b})\sin\theta = @{a * b / 2}\sin\theta$$
          - title: Differentiate with respect to time
            text: |
              The angle depends on $t$, so the chain rule attaches its rate.
              $$\frac{dA}{dt} = @{a * b / 2}\cos\theta\,\frac{d\theta}{dt}$$
          - title: Evaluate at the given angle
            text: |
              The angle is obtuse, and its cosine is $-1/2$.
              $$@{a * b / 2}\left(-\tfrac12\right)(@{w}) = @{-R}\ \text{cm}^2/\text{s}$$
              The area peaked at a right angle and is now shrinking.
        takeaway: Differentiating a formula in an angle with respect to time always brings in the angle's own rate.
      - id: balloon-surface
        title: From a balloon's volume to its surface
        skill: 3
        kind: chain
        variants:
          - {q: 60, r: 5}
          - {q: 48, r: 6}
          - {q: 100, r: 10}
        prompt: |
          Air is pumped into a spherical balloon at @{q} cm³/s. How fast, in cm²/s, is its surface area growing when the radius is @{r} cm? A sphere has $V = \frac43\pi r^3$ and $S = 4\pi r^2$.
        choice:
          show: $@{it}$
          right: {value: 2 * q / r}
          wrong:
            - value: 8 * pi * r * q
              text: $@{8 * r * q}\pi$
              why: That uses @{q} as the rate of the radius. It is the rate of the volume.
            - value: 3 * q / r
              why: That scales the volume's rate by $S/V$, as if the two were proportional. They grow as different powers of $r$.
            - value: 8 * pi * r
              text: $@{8 * r}\pi$
              why: That is $dS/dr$, the area gained per centimeter of radius. It must be multiplied by $dr/dt$.
        verify: near(answer, slope(S(t) = 4*pi*cbrt(r^3 + 3*q*t/(4*pi))^2, 0))
        steps:
          - title: Find the rate of the quantity that both formulas share
            text: |
              The radius links volume to surface. Differentiating the volume gives $dV/dt = 4\pi r^2\,dr/dt$, so
              $$\frac{dr}{dt} = \frac{@{q}}{4\pi(@{r})^2} = \frac{@{q}}{@{4 * r^2}\pi}\ \text{cm/s}$$
          - title: Differentiate the surface area
            text: |
              The square of the radius gives $2r$ times the radius's rate.
              $$\frac{dS}{dt} = 8\pi r\frac{dr}{dt}$$
          - title: Carry the radius's rate across
            text: |
              With $r = @{r}$, the factors of $\pi$ cancel.
              $$@{8 * r}\pi \cdot \frac{@{q}}{@{4 * r^2}\pi} = @{2 * q / r}\ \text{cm}^2/\text{s}$$
        takeaway: To get from one measure of a shape to another, pass through the rate of the length that they share.
      - id: leaking-trough
        title: Finding the size of a leak
        skill: 4
        kind: chain
        variants:
          - {L: 10, W: 4, H: 2, h: 1.5, u: 0.1, q: 5}
          - {L: 12, W: 3, H: 2, h: 1, u: 0.25, q: 10}
          - {L: 10, W: 6, H: 3, h: 2, u: 0.1, q: 7}
        let:
          c: L * W / H
          net: c * h * u
        prompt: |
          A trough is @{L} ft long. Its cross section is the triangle shown, @{W} ft wide at the top and @{H} ft deep. Water is pumped in at @{q} ft³/min, but some leaks out. When the depth $h$ is @{h} ft, the level is rising at @{u} ft/min. How fast is water leaking then?
        figures:
          - alt: A triangle with its point down is @{W} ft wide at the top and @{H} ft deep. Water fills it to depth h.
            diagram: |
              polygon 0,0 @{W * 0.3},@{H * 0.6} -@{W * 0.3},@{H * 0.6} fill blue
              polygon 0,0 @{W / 2},@{H} -@{W / 2},@{H}
              dim -@{W / 2},@{H} @{W / 2},@{H} "@{W} ft" above
              dim @{W / 2},0 @{W / 2},@{H} "@{H} ft" right
              dim -@{W / 2},0 -@{W / 2},@{H * 0.6} "h" left
              height 150
        choice:
          show: '@{it} ft³/min'
          right: {value: q - net}
          wrong:
            - value: net
              why: That is the rate at which the water's volume grows. The leak is the part of the inflow that is missing from it.
            - value: q - L * W * u
              why: That gives the water's surface the full @{W} ft width. At a depth of @{h} ft it is narrower.
            - value: q - net / 2
              why: That fixes the width of the water before differentiating. The width grows along with the depth, which doubles the volume's rate.
        verify: near(q - answer, slope(V(t) = integrate(layer(y) = L*W*y/H, 0, h + u*t), 0))
        steps:
          - title: Write the water's volume in terms of depth alone
            text: |
              The water's triangle is similar to the trough's, so its width is $w = @{W / H}h$. The volume is the triangle's area times the length.
              $$V = \tfrac12(@{W / H}h)(h)(@{L}) = @{c / 2}h^2$$
          - title: Find how fast that volume grows
            text: |
              Differentiating gives $dV/dt = @{c}h\,dh/dt$.
              $$@{c}(@{h})(@{u}) = @{net}\ \text{ft}^3/\text{min}$$
          - title: Account for the rest of the inflow
            text: |
              The volume's rate is the inflow minus the leak, so the leak is
              $$@{q} - @{net} = @{q - net}\ \text{ft}^3/\text{min}$$
        takeaway: The derivative of a volume is the net flow, so compare it with the inflow to find an outflow.
      - id: shadow-on-a-wall
        title: A shadow on a wall
        skill: 4
        kind: chain
        variants:
          - {D: 40, d: 10, v: 5}
          - {D: 30, d: 10, v: 4}
          - {D: 36, d: 12, v: 4}
        let:
          X: D - d
        prompt: |
          A lamp on level ground is @{D} ft from a tall vertical wall. A man 6 ft tall walks from the lamp straight toward the wall at @{v} ft/s. What is the rate of change of the height $s$ of his shadow on the wall when he is @{d} ft from the wall?
        figures:
          - alt: A ray from a lamp on the ground passes over the head of a 6 ft man and meets a wall @{D} ft from the lamp at height s.
            diagram: |
              ground -0.5,0 10,0
              line 10,0 10,4.6
              line 0,0 10,4 dashed orange
              line 6,0 6,2.4 "6 ft" thick blue right
              point 0,0 "Lamp" above
              dim 10,0 10,4 "s" right
              dim 0,0 10,0 "@{D} ft" below offset=24
              height 170
        choice:
          show: $@{frac(it)}$ ft/s
          right: {value: -6 * D * v / X^2}
          wrong:
            - value: -6 * D * v / d^2
              why: That uses his distance from the wall as the base of the small triangle. Its base is his distance from the lamp, @{X} ft.
            - value: 6 * v / X
              why: That holds the slope of the ray fixed at $6/@{X}$. The ray over his head tilts down as he walks.
            - value: -6 * D / X^2
              why: That is the change in the shadow per foot walked. He covers @{v} ft each second.
        verify: near(answer, slope(s(t) = D*tan(atan2(6, D - d + v*t)), 0))
        steps:
          - title: Find two similar triangles
            text: |
              Let $x$ be his distance from the lamp. The ray over his head makes one right triangle with him and a larger one with the wall.
              $$\frac{s}{@{D}} = \frac{6}{x}, \quad s = \frac{@{6 * D}}{x}$$
          - title: Differentiate with respect to time
            text: |
              Only $x$ and $s$ change as he walks.
              $$\frac{ds}{dt} = -\frac{@{6 * D}}{x^2}\,\frac{dx}{dt}$$
          - title: Substitute his distance from the lamp
            text: |
              He is @{d} ft from the wall, so $x = @{D} - @{d} = @{X}$ ft.
              $$\frac{ds}{dt} = -\frac{@{6 * D}}{@{X}^2} \cdot @{v} = @{frac(-6 * D * v, X^2)}\ \text{ft/s}$$
              The shadow is shrinking toward his own height.
        takeaway: Define each variable exactly, because the distance that a problem gives may not be the one in your equation.
  - id: linearization-and-lhospital
    title: Linearization and L'Hospital's Rule
    cards:
      - title: Follow the tangent
        text: |
          Near $x = a$, a differentiable function stays close to its tangent line.
          $$f(x) \approx f(a) + f'(a)(x - a)$$
          For $\sqrt{x}$ at 25, the height is 5 and the slope is 0.1. So $\sqrt{24}$ is about $5 + 0.1(-1) = 4.9$.

          If $f'' < 0$ between $a$ and $x$, the graph bends below its tangent and the estimate is **too high**. Such a graph also lies above its chords. If $f'' > 0$, both facts reverse.
      - title: L'Hospital's rule
        text: |
          If the top and bottom of a quotient **both** approach 0, or both grow without bound, compare their rates.
          $$\lim \frac{f(x)}{g(x)} = \lim \frac{f'(x)}{g'(x)}$$
          This holds provided that the second limit exists. Differentiate the top and bottom separately, without the quotient rule. As $x \to 0$, the quotient $\tan(3x)/(e^x - 1)$ has the form $0/0$, and
          $$\frac{3\sec^2(3x)}{e^x} \to 3$$
      - title: Check the form every time
        text: |
          You may use the rule again only if the new quotient is still indeterminate. Once substitution gives a number, that number is the limit, and going further usually gives a wrong one.

          The reasoning also runs backward. If a quotient has a finite limit and its denominator approaches 0, then its numerator **must** approach 0 too. That often reveals an unknown constant.
    problems:
      - id: estimate-from-a-slope-rule
        title: An estimate from a rule for the slope
        skill: 5
        variants:
          - {a: 2, b: 3, k: 2, h: -0.1}
          - {a: 3, b: 2, k: 4, h: -0.2}
          - {a: 1, b: 4, k: 6, h: -0.05}
        let:
          m: k * a - b^2
        prompt: |
          The curve $y = f(x)$ passes through $(@{a}, @{b})$, and its slope at each point $(x, y)$ is $@{k}x - y^2$. Use the tangent line at $x = @{a}$ to estimate $f(@{a + h})$.
        number:
          answer: b + m * h
          slips:
            - value: b - m * h
              why: That steps to the right. Going from @{a} to @{a + h} is a change of $@{h}$.
            - value: b + m * (a + h)
              why: That multiplies the slope by the new input. It should multiply the change in the input.
        verify: near(answer, b + h*(ode(f(t, y) = k*t - y^2, a, b, a + 1e-6) - b)/1e-6, 1e-4)
        steps:
          - title: Find the slope at the known point
            text: |
              The rule needs both coordinates.
              $$f'(@{a}) = @{k}(@{a}) - @{b}^2 = @{m}$$
          - title: Write the tangent line
            text: |
              It starts from the known height and keeps that slope.
              $$y = @{b} @{signed(m)}(x - @{a})$$
          - title: Step along the line
            text: |
              The input @{a + h} is to the left of @{a}, so the step is negative.
              $$@{b} @{signed(m)}(@{h}) = @{b + m * h}$$
        takeaway: A tangent estimate needs only a point and a slope, so you never need a formula for the function.
      - id: log-over-sine
        title: A limit at one with a sine below
        skill: 6
        variants:
          - {n: 3, k: 2}
          - {n: 4, k: 3}
          - {n: 2, k: 6}
        prompt: |
          What is this limit?
          $$\lim_{x \to 1} \frac{x^@{n} - 1 + @{k}\ln x}{\sin(\pi x)}$$
        choice:
          right:
            value: -(n + k) / pi
            text: $-@{n + k}/\pi$
          wrong:
            - value: (n + k) / pi
              text: $@{n + k}/\pi$
              why: That takes the cosine to be 1, as it is at 0. Here the angle approaches $\pi$, where the cosine is $-1$.
            - value: -(n + k)
              text: $-@{n + k}$
              why: That differentiates $\sin(\pi x)$ without the chain rule's factor of $\pi$.
            - value: -n / pi
              text: $-@{n}/\pi$
              why: That drops the logarithm because $\ln 1 = 0$. Its value is 0 there, but its slope is not.
        verify: near(answer, limit(f(t) = (t^n - 1 + k*log(t))/sin(pi*t), 1), 1e-5)
        steps:
          - title: Take the limits of the top and bottom separately
            text: |
              The top approaches $1 - 1 + 0 = 0$, and the bottom approaches $\sin\pi$, which is also 0. So L'Hospital's rule applies.
          - title: Replace each part with its derivative
            text: |
              The angle $\pi x$ supplies a factor of $\pi$ below.
              $$\frac{@{poly(concat([n], zeros([n - 1])))} + @{k}/x}{\pi\cos(\pi x)}$$
          - title: Substitute again
            text: |
              This time the denominator is not 0, because $\cos\pi = -1$.
              $$\frac{@{n} + @{k}}{-\pi} = -\frac{@{n + k}}{\pi}$$
        takeaway: In a quotient of the form zero over zero, a term whose value is zero can still contribute through its slope.
      - id: know-when-to-stop
        title: An exponential and a cosine over a quadratic
        skill: 6
        variants:
          - {a: 3, b: 4}
          - {a: 5, b: 2}
          - {a: 2, b: 3}
        prompt: |
          Find the limit.
          $$\lim_{x \to 0} \frac{e^{@{a}x} - \cos x}{x^2 + @{b}x}$$
        choice:
          show: $@{frac(it)}$
          right: {value: a / b}
          wrong:
            - value: (a^2 + 1) / 2
              why: That uses L'Hospital's rule a second time, on a quotient that is no longer indeterminate.
            - value: 1 / b
              why: That differentiates $e^{@{a}x}$ without bringing down the @{a}.
            - value: (a + 1) / b
              why: That takes $\sin 0$ to be 1 after differentiating. It is 0.
        verify: near(answer, limit(f(t) = (exp(a*t) - cos(t))/(t^2 + b*t), 0), 1e-5)
        steps:
          - title: Confirm that the form is indeterminate
            text: |
              At 0 the exponential and the cosine both equal 1, so the top approaches 0. Both terms below approach 0 as well.
          - title: Compare the rates of the top and bottom
            text: |
              The derivative of $-\cos x$ is $\sin x$.
              $$\frac{@{a}e^{@{a}x} + \sin x}{2x + @{b}}$$
          - title: Check the form before going further
            text: |
              Now the top approaches @{a} and the bottom approaches @{b}. That is not $0/0$, so the rule no longer applies, and the limit is $@{frac(a, b)}$.
        takeaway: Stop using L'Hospital's rule as soon as substitution gives a number.
      - id: constant-for-a-finite-limit
        title: The constant that keeps a limit finite
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          There is one constant $c$ for which this limit is finite.
          $$\lim_{x \to 0} \frac{cx - \sin(@{k}x)}{x^3}$$
          For that $c$, what is the value of the limit?
        choice:
          show: $@{frac(it)}$
          right: {value: k^3 / 6}
          wrong:
            - value: k
              why: That is the constant $c$. The limit takes two more rounds of differentiation.
            - value: -k^3 / 6
              why: That loses a sign along the way. The derivative of $-\cos(@{k}x)$ is positive $@{k}\sin(@{k}x)$.
            - value: k^2 / 6
              why: That takes $\sin(@{k}x)/x$ to approach 1. It approaches @{k}.
        verify: 'c = slope(s(t) = sin(k*t), 0); near(answer, (c*0.01 - sin(k*0.01))/0.01^3, 1e-3)'
        steps:
          - title: Apply L'Hospital's rule once
            text: |
              For every $c$ the form is $0/0$, so compare derivatives.
              $$\frac{c - @{k}\cos(@{k}x)}{3x^2}$$
          - title: Choose the constant that prevents a blowup
            text: |
              The bottom approaches 0 and the top approaches $c - @{k}$. The quotient is unbounded unless $c = @{k}$.
          - title: Continue while the form stays indeterminate
            text: |
              With $c = @{k}$ the form is $0/0$ again, and it is $0/0$ after the next round too. The two rounds give
              $$\frac{@{k^2}\sin(@{k}x)}{6x}, \quad \frac{@{k^3}\cos(@{k}x)}{6}$$
              The last of these approaches $@{frac(k^3, 6)}$.
        takeaway: A finite limit over a vanishing denominator forces the numerator to vanish at every stage.
      - id: estimate-and-its-side
        title: A tangent estimate and its direction of error
        skill: 5
        kind: chain
        variants:
          - {k: 4, p: 3, c: 2}
          - {k: 2, p: 5, c: 3}
          - {k: 3, p: 2, c: 5}
        let:
          side: 'k^2 > 2 * p ? 1 : -1'
        prompt: |
          The tangent line at $x = 0$ is used to estimate $f(0.1)$, where
          $$f(x) = @{c} + @{p}x^2 + \ln(1 + @{k}x)$$
          What is the estimate, and how does it compare with the true value?
        choice:
          show: '@{fix(it[1], 1)}, which is too @{it[2] > 0 ? "high" : "low"}'
          right: {value: '[c + k / 10, side]'}
          wrong:
            - value: '[c + k / 10, -side]'
              why: 'That judges the bend from the @{side > 0 ? "square" : "logarithm"} alone. The @{side > 0 ? "logarithm" : "square"} bends the other way, and more strongly here.'
            - value: '[c + 0.1, side]'
              why: That gives the logarithm a slope of 1 at 0. The chain rule multiplies it by @{k}.
            - value: '[c + 0.1, -side]'
              why: That omits the chain rule's factor of @{k} from the slope, and also puts the tangent on the wrong side of the curve.
        verify: 'f(t) = c + p*t^2 + log(1 + k*t); near(answer[1], f(0) + 0.1*(f(1e-5) - f(-1e-5))/2e-5) and sign(answer[1] - f(0.1)) == answer[2]'
        steps:
          - title: Build the tangent line
            text: |
              The height at 0 is @{c}, and the slope comes from
              $$f'(x) = @{2 * p}x + \frac{@{k}}{1 + @{k}x}$$
              So $f'(0) = @{k}$, and the estimate is $@{c} + @{k}(0.1) = @{c + k / 10}$.
          - title: Find the second derivative
            text: |
              The square bends the graph up and the logarithm bends it down, so we must see which wins.
              $$f''(x) = @{2 * p} - \frac{@{k^2}}{(1 + @{k}x)^2}$$
          - title: Check its sign over the whole step
            text: |
              From $x = 0$ to $x = 0.1$, it rises steadily from $@{2 * p - k^2}$ to about $@{fix(2 * p - k^2 / (1 + k / 10)^2, 1)}$, so it keeps its sign. The graph is concave @{side > 0 ? "down and lies below" : "up and lies above"} its tangent, which makes the estimate too @{side > 0 ? "high" : "low"}.
        takeaway: The sign of the second derivative across the whole step decides whether a tangent estimate is high or low.
      - id: tangent-from-a-limit
        title: A tangent line hidden in a limit
        skill: 6
        kind: chain
        variants:
          - {k: 2, V: 4, q: 3, L: 2}
          - {k: 3, V: 6, q: 2, L: 9}
          - {k: 2, V: 8, q: 4, L: -3}
        let:
          m: (q * L + V) / k
        prompt: |
          The function $f$ has a continuous derivative, and
          $$\lim_{x \to 0} \frac{f(@{k}x) - @{V}e^x}{\sin(@{q}x)} = @{L}$$
          Which line is tangent to the graph of $f$ at $x = 0$?
        choice:
          show: $y = @{poly([frac(it[1]), it[2]])}$
          right: {value: '[m, V]'}
          wrong:
            - value: '[q * L + V, V]'
              why: That differentiates $f(@{k}x)$ without the inner factor of @{k}.
            - value: '[q * L / k, V]'
              why: That treats $@{V}e^x$ as a constant. Its slope at 0 is @{V}.
            - value: '[m, 0]'
              why: That makes $f(0)$ zero. It is the whole numerator that must approach 0, so $f(0) = @{V}$.
        verify: 'g(t) = (answer[1]*k*t + answer[2] - V*exp(t))/sin(q*t); near(g(1e-6), L, 1e-4)'
        steps:
          - title: Ask what the numerator must approach
            text: |
              The denominator approaches 0 and the limit is finite, so the numerator approaches 0 too. Since $f$ is continuous, $f(0) - @{V} = 0$, and $f(0) = @{V}$.
          - title: Apply L'Hospital's rule
            text: |
              Both $f(@{k}x)$ and the sine need the chain rule.
              $$\frac{@{k}f'(@{k}x) - @{V}e^x}{@{q}\cos(@{q}x)} \to \frac{@{k}f'(0) - @{V}}{@{q}}$$
          - title: Solve for the slope
            text: |
              That must equal the given limit, $@{L}$.
              $$f'(0) = \frac{@{q}(@{L}) + @{V}}{@{k}} = @{m}$$
              The tangent through $(0, @{V})$ is $y = @{poly([m, V])}$.
        takeaway: A finite limit of the form zero over zero gives away both a value and a slope.
