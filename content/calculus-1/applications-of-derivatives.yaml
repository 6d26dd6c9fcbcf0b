skills:
  - Link two changing quantities by differentiating with respect to time
  - Solve related-rates problems about ladders, tanks and sight lines
  - Estimate a value or an error with a tangent line
  - Resolve an indeterminate limit with L'Hôpital's rule
  - Use a constraint to write an objective in one variable
  - Find the dimensions that give the most space or the least cost
lessons:
  - id: related-rates
    title: Related Rates
    cards:
      - title: Linked quantities have linked rates
        text: |
          If an equation holds at every moment, you can differentiate both sides with respect to time. By the chain rule, each changing quantity brings its own rate, and a shrinking one has a negative rate.

          An ice cube has volume $V = s^3$, so
          $$\frac{dV}{dt} = 3s^2\,\frac{ds}{dt}$$
          When its side is 2 cm and shrinking at 0.1 cm/min, its volume changes at $3(2)^2(-0.1) = -1.2$ cubic centimeters per minute.
      - title: Draw, relate, differentiate, substitute
        text: |
          Give a letter to everything that changes, and a number only to what stays fixed. Put in the values for one instant **after** differentiating.

          A kite drifts sideways at 2 m/s, at a steady height of 12 m. Its taut string has length $z$, where $z^2 = x^2 + 144$, so
          $$2z\,\frac{dz}{dt} = 2x\,\frac{dx}{dt}$$
          When $x = 9$, the triangle gives $z = 15$. The string is then running out at $9 \times 2/15 = 1.2$ m/s.
        figures:
          - alt: A right triangle has base x, a fixed height of 12 m and the string z as its hypotenuse. The kite at the top moves sideways at 2 m/s.
            diagram: |
              height 130
              polygon 0,0 9,0 9,12 "x" "12 m" "z"
              rightangle 0,0 9,0 9,12
              point 9,12
              arrow 9,12 15,12 "2 m/s" orange
      - title: Choosing the equation
        text: |
          Look for an equation whose only variables are the one with the known rate and the one with the wanted rate.

          - For the sides of a right triangle, use the Pythagorean theorem.
          - For an angle, use a trigonometric ratio, in radians. The derivative of $\tan\theta$ is $\sec^2\theta = 1 + \tan^2\theta$.
          - For a cone, $V = \tfrac13\pi r^2 h$ has one variable too many. Similar triangles keep $r/h$ fixed, so replace $r$ with a multiple of $h$.
    problems:
      - id: spreading-slick
        title: A spreading oil slick
        skill: 1
        variants:
          - {r: 20, v: 0.3}
          - {r: 8, v: 0.5}
          - {r: 35, v: 0.2}
        prompt: |
          The radius of a circular oil slick grows at @{v} m/min. How fast is its area growing when the radius is @{r} m?
        number:
          answer: 2 * pi * r * v
          decimals: 1
          unit: m²/min
          slips:
            - value: 2 * pi * r
              why: That is $dA/dr$, the area gained per meter of radius. The radius gains only @{v} m each minute.
            - value: pi * r^2 * v
              why: That multiplies the area by the rate without differentiating $r^2$.
            - value: pi * v^2
              why: That puts the rate into the area formula as if it were a radius.
        verify: near(answer, slope(A(t) = pi*(r + v*t)^2, 0))
        steps:
          - title: Write an equation that holds at every moment
            text: |
              The slick stays circular, so $A = \pi r^2$. Keep $r$ as a letter, since it equals @{r} m for only an instant.
          - title: Differentiate with respect to time
            text: |
              The radius is a function of time, so the chain rule attaches its rate.
              $$\frac{dA}{dt} = 2\pi r\,\frac{dr}{dt}$$
          - title: Put in this instant's values
            text: |
              The product is the length of the slick's edge times the speed at which that edge advances.
              $$2\pi(@{r})(@{v}) \approx @{fix(2 * pi * r * v, 1)}\ \text{m}^2/\text{min}$$
        takeaway: A steady rate in one quantity can drive a changing rate in another, so the instant matters.
      - id: compressing-a-gas
        title: Pressure under a moving piston
        skill: 1
        variants:
          - {P: 150, V: 600, q: 20}
          - {P: 200, V: 500, q: 30}
          - {P: 120, V: 240, q: 8}
        prompt: |
          A gas is held at constant temperature, so the product $PV$ of its pressure and volume stays constant. At one instant $P = @{P}$ kPa and $V = @{V}$ cm³, and the volume is shrinking at @{q} cm³/s. How is the pressure changing then?
        choice:
          show: '@{it > 0 ? "Rising" : "Falling"} at @{abs(it)} kPa/s'
          right: {value: P * q / V}
          wrong:
            - value: -P * q / V
              why: That takes $dV/dt$ as positive. The volume is shrinking, so its rate is $-@{q}$.
            - value: V * q / P
              why: That pairs each rate with its own quantity. In the product rule, each rate multiplies the other quantity.
            - value: q
              why: Equal and opposite rates would keep a sum constant. Here it is the product that stays constant.
        verify: near(answer, slope(p(t) = P*V / (V - q*t), 0))
        steps:
          - title: Differentiate the constant product
            text: |
              Both factors change with time, but their product has a rate of zero.
              $$V\,\frac{dP}{dt} + P\,\frac{dV}{dt} = 0$$
          - title: Substitute, giving the rate its sign
            text: |
              A shrinking volume means $dV/dt = -@{q}$ cm³/s.
              $$@{V}\,\frac{dP}{dt} + @{P}(-@{q}) = 0$$
          - title: Solve for the pressure's rate
            text: |
              Move the second term across and divide by the volume.
              $$\frac{dP}{dt} = \frac{@{P * q}}{@{V}} = @{P * q / V}\ \text{kPa/s}$$
              It is positive, since squeezing a gas raises its pressure.
        takeaway: When a product stays constant, the two terms of its derivative must cancel.
      - id: sliding-ladder
        title: A sliding ladder
        skill: 2
        variants:
          - {L: 5, b: 3, v: 0.4}
          - {L: 6.5, b: 2.5, v: 0.6}
          - {L: 10, b: 8, v: 0.3}
        let:
          h: sqrt(L^2 - b^2)
        prompt: |
          A @{L} m ladder leans on a vertical wall. Its foot is pulled away along level ground at @{v} m/s. At what speed is its top sliding down when the foot is @{b} m from the wall?
        figures:
          - alt: A ladder of length @{L} m has its foot a distance x from a wall and its top at height y. The foot moves away at @{v} m/s.
            diagram: |
              height 160
              ground 0,0 8,0
              ground 0,0 0,5 left
              line @{5 * b / L},0 0,@{5 * h / L} "@{L} m" thick blue above-right
              arrow @{5 * b / L + 0.3},0.5 @{5 * b / L + 2},0.5 "@{v} m/s" orange
              text @{2.2 * b / L},0.4 "x"
              text 0.4,@{2.2 * h / L} "y"
        number:
          answer: b * v / h
          unit: m/s
          slips:
            - value: v
              why: The two ends move at the same speed only when they are equally far from the corner.
            - value: h * v / b
              why: That swaps the two distances. Each distance multiplies its own rate in the differentiated equation.
            - value: b * v / L
              why: That divides by the ladder's length in place of the top's height, @{h} m.
        verify: near(answer, -slope(Y(t) = sqrt(L^2 - (b + v*t)^2), 0))
        steps:
          - title: Relate the two changing distances
            text: |
              The wall, ground and ladder always form a right triangle, and only the hypotenuse is fixed.
              $$x^2 + y^2 = @{L}^2$$
          - title: Turn it into an equation of rates
            text: |
              Both $x$ and $y$ depend on time, while the right side is constant.
              $$2x\,\frac{dx}{dt} + 2y\,\frac{dy}{dt} = 0$$
          - title: Find the height at this instant
            text: |
              The rate equation needs $y$ as well as $x$, and the triangle supplies it.
              $$y = \sqrt{@{L}^2 - @{b}^2} = @{h}\ \text{m}$$
          - title: Solve for the rate of the top
            text: |
              Cancel the 2s and divide by $y$.
              $$\frac{dy}{dt} = -\frac{@{b} \times @{v}}{@{h}} = -@{b * v / h}\ \text{m/s}$$
              The minus sign means downward, so the speed is @{b * v / h} m/s.
        takeaway: The original equation does two jobs, giving the link between the rates and any missing length.
      - id: filling-a-cone
        title: Water rising in a cone
        skill: 2
        kind: chain
        variants:
          - {R: 2, H: 4, h: 3, q: 0.9}
          - {R: 3, H: 5, h: 2.5, q: 1.5}
          - {R: 2, H: 5, h: 3.5, q: 0.6}
        let:
          k: R / H
          rate: q / (pi * k^2 * h^2)
        prompt: |
          A tank is a cone with its point down, @{H} m deep and with a top radius of @{R} m. Water flows in at @{q} m³/min. How fast is the level rising when the water is @{h} m deep?

          A cone's volume is $V = \tfrac13\pi r^2 h$.
        figures:
          - alt: A cross section of the tank is a triangle, @{H} m deep, reaching @{R} m from its center line at the top. The water is a smaller triangle of depth h and surface radius r.
            diagram: |
              height 190
              polygon 0,0 @{k * h},@{h} @{-k * h},@{h} fill blue
              polygon 0,0 @{R},@{H} @{-R},@{H}
              line 0,0 0,@{H} dashed gray thin
              dim 0,@{H} @{R},@{H} "@{R} m" above
              dim @{R},0 @{R},@{H} "@{H} m" right
              dim @{-R},0 @{-R},@{h} "h" left
              text @{k * h / 2},@{h + 0.35} "r"
        number:
          answer: rate
          decimals: 3
          unit: m/min
          slips:
            - value: q / (pi * R^2)
              why: That spreads the inflow over the tank's full top. The water's surface has a radius of only @{k * h} m.
            - value: 3 * rate
              why: That holds $r$ fixed while differentiating, which keeps the $\tfrac13$. The radius grows with the depth.
        verify: near(slope(V(t) = pi/3 * (R*(h + answer*t)/H)^2 * (h + answer*t), 0), q)
        steps:
          - title: Tie the water's radius to its depth
            text: |
              We know no rate for $r$, so it has to go. The water's triangle is similar to the tank's.
              $$\frac{r}{h} = \frac{@{R}}{@{H}}, \quad r = @{k}h$$
          - title: Write the volume with one variable
            text: |
              This holds at every depth, so it is safe to differentiate.
              $$V = \tfrac13\pi(@{k}h)^2 h = \frac{@{k^2}\pi}{3}h^3$$
          - title: Relate the inflow to the rise
            text: |
              The 3 from the power cancels the third, and the chain rule brings $dh/dt$.
              $$\frac{dV}{dt} = @{k^2}\pi h^2\,\frac{dh}{dt}$$
          - title: Solve at the given depth
            text: |
              Put in $dV/dt = @{q}$ and $h = @{h}$. The divisor is the area of the water's surface.
              $$\begin{aligned} \frac{dh}{dt} &= \frac{@{q}}{@{k^2}\pi(@{h})^2} \\ &\approx @{fix(rate, 3)}\ \text{m/min} \end{aligned}$$
        takeaway: Use similar triangles to remove a variable whose rate you neither know nor want.
      - id: tracking-a-balloon
        title: Tracking a rising balloon
        skill: 2
        kind: chain
        variants:
          - {d: 40, h: 30, v: 5}
          - {d: 60, h: 80, v: 4}
          - {d: 50, h: 100, v: 3}
        let:
          S: (d^2 + h^2) / d^2
        prompt: |
          A weather balloon rises straight up at @{v} m/s. A camera on level ground, @{d} m from the launch point, stays aimed at it. How fast is the camera's angle of elevation $\theta$ growing when the balloon is @{h} m high?
        figures:
          - alt: A right triangle has a fixed base of @{d} m and height y. The angle theta at the camera lies between the ground and the sight line to the balloon.
            diagram: |
              height 170
              line 0,0 6,0 "@{d} m" below
              line 6,0 6,5 "y" right
              line 0,0 6,5 dashed blue
              rightangle 0,0 6,0 6,5
              angle 6,0 0,0 6,5 "θ"
              point 0,0
              point 6,5
              arrow 6,5 6,6.8 "@{v} m/s" orange right
        number:
          answer: v / d / S
          decimals: 3
          unit: rad/s
          slips:
            - value: v / d
              why: That is the rate of $\tan\theta$. Dividing by $\sec^2\theta$ turns it into the rate of the angle.
            - value: v / d * S
              why: That multiplies by $\sec^2\theta$ where it should divide.
            - value: v / sqrt(d^2 + h^2)
              why: That uses $\sec\theta$ without squaring it.
        verify: near(answer, slope(A(t) = atan((h + v*t) / d), 0))
        steps:
          - title: Choose a ratio that uses the fixed side
            text: |
              The sight line's length keeps changing, so avoid sine and cosine. The tangent needs only the height and the fixed base.
              $$\tan\theta = \frac{y}{@{d}}$$
          - title: Differentiate both sides in time
            text: |
              The angle is inside the tangent, so its rate comes out as a factor. On the right, $dy/dt = @{v}$.
              $$\sec^2\theta\,\frac{d\theta}{dt} = \frac{@{v}}{@{d}}$$
          - title: Evaluate the secant at this instant
            text: |
              There is no need to find the angle, because $\sec^2\theta = 1 + \tan^2\theta$.
              $$1 + \left(\frac{@{h}}{@{d}}\right)^2 = @{frac(d^2 + h^2, d^2)}$$
          - title: Solve for the turning rate
            text: |
              Dividing by that number means multiplying by its reciprocal.
              $$\frac{d\theta}{dt} = \frac{@{v}}{@{d}} \cdot @{frac(d^2, d^2 + h^2)} = @{fix(v / d / S, 3)}\ \text{rad/s}$$
        takeaway: For a changing angle, pick the ratio that joins the fixed side to the side with the known rate.
  - id: estimates-and-limits
    title: Estimates and Stubborn Limits
    cards:
      - title: A tangent stands in for the curve
        text: |
          Near a point $a$ where $f$ is easy to evaluate, the **linear approximation** is
          $$f(x) \approx f(a) + f'(a)(x - a)$$
          For $\sqrt{4.4}$, take $a = 4$, where the root is 2 and its slope is $1/4$. The estimate is $2 + 0.4/4 = 2.1$.

          A concave-down curve lies below its tangent on both sides, so the estimate is too high, as it is here. For a concave-up curve it is too low.
        figures:
          - alt: The square root curve and its dashed tangent at (4, 2). The tangent lies just above the curve on both sides.
            plot: |
              x 0..10 "x" step=2
              y 0..4 "y" step=1
              axes height=130
              fn sqrt(x) "√x" at=8 below
              fn 1 + x/4 "tangent" dashed at=7 above-left
              point 4,2
      - title: How an error spreads
        text: |
          The same idea tracks errors. A small error $dx$ in a measurement causes an error of about $dy = f'(x)\,dx$ in the result. Dividing by $y$ gives the **relative error**.

          For a square, $A = s^2$ and $dA = 2s\,ds$, so
          $$\frac{dA}{A} = \frac{2s\,ds}{s^2} = 2\,\frac{ds}{s}$$
          A 1% error in the side becomes about a 2% error in the area.
      - title: L'Hôpital's rule
        text: |
          If a quotient has the form $0/0$ or $\infty/\infty$, compare the rates of its top and bottom:
          $$\lim \frac{f(x)}{g(x)} = \lim \frac{f'(x)}{g'(x)}$$
          provided that the second limit exists. Differentiate the two **separately**, not with the quotient rule.

          As $x \to 1$, $(\ln x)/(x^2 - 1)$ has the form $0/0$. The new quotient, $(1/x)/(2x)$, approaches $1/2$. You may repeat the rule, but check the form every time. On other forms it can give wrong answers.
      - title: Indeterminate powers
        text: |
          The forms $1^\infty$, $0^0$ and $\infty^0$ decide nothing either, because the base and the exponent pull different ways. Take a logarithm to get a quotient, find its limit $L$, and finish with $e^L$.

          For $y = x^{1/x}$ as $x \to \infty$, we have $\ln y = (\ln x)/x$. L'Hôpital's rule turns this into $1/x$, which approaches 0. So $y$ approaches $e^0 = 1$.
    problems:
      - id: estimate-a-cube-root
        title: A cube root without a calculator
        skill: 3
        variants:
          - {r: 2, N: 8.6}
          - {r: 5, N: 122}
          - {r: 4, N: 70}
        let:
          d: N - r^3
          E: r + d / (3 * r^2)
        prompt: |
          What estimate of $\sqrt[3]{@{N}}$ comes from the tangent line to $f(x) = \sqrt[3]{x}$ at $x = @{r^3}$?
        number:
          answer: E
          slips:
            - value: d / (3 * r^2)
              why: That is only the estimated change. It must be added to the known root, @{r}.
            - value: r - d / (3 * r^2)
              why: That takes the step backward. From @{r^3} to @{N}, the input changes by $@{d}$.
            - value: r + d / r^2
              why: That drops the factor $1/3$ from the derivative of $x^{1/3}$.
        verify: near((answer - cbrt(r^3)) / (N - r^3), slope(f(t) = cbrt(t), r^3))
        steps:
          - title: Find the height and slope at the easy point
            text: |
              Since @{r^3} is a perfect cube, $f(@{r^3}) = @{r}$. The power rule gives $f'(x) = \tfrac13 x^{-2/3}$, so
              $$f'(@{r^3}) = \frac{1}{3 \cdot @{r}^2} = \frac{1}{@{3 * r^2}}$$
          - title: Follow the tangent to the wanted input
            text: |
              The step is $@{N} - @{r^3} = @{d}$, and the height changes by the slope times the step.
              $$@{r} + \frac{@{d}}{@{3 * r^2}} = @{E}$$
          - title: Check by cubing
            text: |
              We get $@{E}^3 \approx @{fix(E^3, 2)}$, just over @{N}. The estimate is slightly high because the curve bends below its tangent.
        takeaway: To estimate an awkward value, start at a nearby easy one and add the slope times the step.
      - id: check-the-form
        title: Four quotients near zero
        skill: 4
        variants:
          - {k: 6}
          - {k: 4}
        prompt: |
          Match each quotient to its limit as $x \to 0$.
        match:
          - left: $\sin(@{k}x)/(2x)$
            right: $@{k / 2}$
            why: The form is $0/0$, and the derivatives at zero are @{k} and 2.
          - left: $\sin(@{k}x)/(x + 1)$
            right: $0$
            why: The bottom approaches 1, so this is $0/1$ and L'Hôpital's rule does not apply.
          - left: $(e^{@{k}x} - 1)/x$
            right: $@{k}$
            why: The form is $0/0$, and the derivatives at zero are @{k} and 1.
          - left: $\ln(1 - @{k}x)/x$
            right: $-@{k}$
            why: The form is $0/0$, and the chain rule gives the top a derivative of $-@{k}$ at zero.
        steps:
          - title: Substitute to find each form
            text: |
              All four tops approach zero, but $x + 1$ approaches 1. So $\sin(@{k}x)/(x + 1)$ simply approaches 0. Using L'Hôpital's rule on it would wrongly give @{k}.
          - title: Differentiate the tops of the others
            text: |
              These three have the form $0/0$, so the rule applies. Each top needs the chain rule.
              $$\begin{aligned} (\sin(@{k}x))' &= @{k}\cos(@{k}x) \\ (e^{@{k}x} - 1)' &= @{k}e^{@{k}x} \\ (\ln(1 - @{k}x))' &= \frac{-@{k}}{1 - @{k}x} \end{aligned}$$
          - title: Divide by the derivatives of the bottoms
            text: |
              At zero those tops give $@{k}$, $@{k}$ and $-@{k}$. The bottoms have derivatives 2, 1 and 1, so the limits are $@{k / 2}$, $@{k}$ and $-@{k}$.
        takeaway: Substitute before using L'Hôpital's rule, because it holds only for indeterminate forms.
      - id: lhopital-twice
        title: A limit that resists one try
        skill: 4
        variants:
          - {k: 3, m: 2}
          - {k: 6, m: 3}
          - {k: 2, m: 5}
        prompt: |
          Find the value of
          $$\lim_{x \to 0} \frac{e^{@{k}x} - 1 - @{k}x}{1 - \cos(@{m}x)}$$
        number:
          answer: k^2 / m^2
          slips:
            - value: k / m
              why: That brings out the factors @{k} and @{m} only once. The chain rule supplies them at each differentiation.
            - value: -k^2 / m^2
              why: That differentiates $-\cos(@{m}x)$ to a negative sine. The two minus signs cancel.
            - value: '0'
              why: That stops after one round because the top is zero. The bottom is zero then too, so nothing is decided yet.
        verify: f(t) = (exp(k*t) - 1 - k*t) / (1 - cos(m*t)); near(answer, (f(0.001) + f(-0.001)) / 2, 1e-4)
        steps:
          - title: Check the form
            text: |
              At $x = 0$ the top is $1 - 1 - 0 = 0$ and the bottom is $1 - 1 = 0$, so L'Hôpital's rule applies.
          - title: Differentiate the top and bottom separately
            text: |
              The chain rule brings out @{k} above and @{m} below.
              $$\lim_{x \to 0} \frac{@{k}e^{@{k}x} - @{k}}{@{m}\sin(@{m}x)}$$
              At zero this is $0/0$ again.
          - title: Repeat while the form allows it
            text: |
              The same factors come out a second time, and now the bottom does not approach zero.
              $$\lim_{x \to 0} \frac{@{k^2}e^{@{k}x}}{@{m^2}\cos(@{m}x)} = \frac{@{k^2}}{@{m^2}} = @{k^2 / m^2}$$
        takeaway: Repeat L'Hôpital's rule while the form stays indeterminate, and stop as soon as it is not.
      - id: bearing-tolerance
        title: The tolerance on a steel ball
        skill: 3
        kind: chain
        variants:
          - {R: 12, p: 2}
          - {R: 15, p: 3}
          - {R: 24, p: 1.5}
        prompt: |
          A steel ball is meant to have a radius of @{R} mm, and its volume, $V = \tfrac43\pi r^3$, must be within @{p}% of the intended value. By linear approximation, what is the largest allowed error in the radius?
        number:
          answer: R * p / 300
          unit: mm
          slips:
            - value: R * p / 100
              why: That allows the radius the full @{p}%. Cubing would turn that into about @{3 * p}% in the volume.
            - value: 3 * R * p / 100
              why: That multiplies by 3, which takes a radius error to a volume error. Here we are going the other way.
        verify: V(t) = 4/3*pi*t^3; near(slope(V, R) * answer, V(R) * p / 100)
        steps:
          - title: Link a small radius error to the volume
            text: |
              A small error $dr$ is scaled by the derivative of the volume.
              $$dV = 4\pi r^2\,dr$$
          - title: Make both errors relative
            text: |
              The limit is a percentage, so divide by the volume itself.
              $$\frac{dV}{V} = \frac{4\pi r^2\,dr}{\tfrac43\pi r^3} = 3\,\frac{dr}{r}$$
          - title: Solve for the radius error
            text: |
              The largest error makes $dV/V = @{p / 100}$, with $r = @{R}$ mm.
              $$dr = \frac{@{p / 100} \times @{R}}{3} = @{R * p / 300}\ \text{mm}$$
        takeaway: Raising a measurement to the power $n$ multiplies its small relative error by about $n$.
      - id: high-or-low-estimate
        title: An estimate and the side of its error
        skill: 3
        kind: chain
        variants:
          - {a: 3, V: 10, s: 1, c: 7, h: -0.1}
          - {a: 4, V: 6, s: -1, c: 25, h: 0.2}
          - {a: 2, V: 8, s: -1, c: 29, h: -0.1}
        let:
          m: sqrt(c + s * a^2)
        prompt: |
          A function has $f(@{a}) = @{V}$ and $f'(x) = \sqrt{@{c} @{term(s, "x^2")}}$. What estimate of $f(@{a + h})$ does the tangent at $x = @{a}$ give, and is it too high or too low?
        choice:
          show: '@{it[1]}, too @{it[2] > 0 ? "low" : "high"}'
          right: {value: '[V + m * h, s]'}
          wrong:
            - value: '[V + m * h, -s]'
              why: |
                The number is right, but the side comes from concavity. Here $f''$ is @{s > 0 ? "positive" : "negative"}, so the curve lies @{s > 0 ? "above" : "below"} its tangent.
            - value: '[V - m * h, s]'
              why: That subtracts the inputs in the wrong order. The step from @{a} to @{a + h} is $@{h}$.
            - value: '[V - m * h, -s]'
              why: |
                That reverses the step of $@{h}$, and also puts the tangent on the wrong side of a concave-@{s > 0 ? "up" : "down"} curve.
        verify: F(u) = V + integrate(g(t) = sqrt(c + s*t^2), a, u); near((answer[1] - V) / h, (F(a + 0.001) - F(a - 0.001)) / 0.002, 1e-4) and sign(F(a + h) - answer[1]) == answer[2]
        steps:
          - title: Step along the tangent
            text: |
              The slope is $f'(@{a}) = \sqrt{@{m^2}} = @{m}$, and the input changes by $@{h}$. The estimate is
              $$@{V} + (@{m})(@{h}) = @{V + m * h}$$
          - title: Find which way the curve bends
            text: |
              Differentiate the given $f'$ with the chain rule.
              $$f''(x) = \frac{@{coef(s, "x")}}{\sqrt{@{c} @{term(s, "x^2")}}}$$
              This is @{s > 0 ? "positive" : "negative"} from @{a} to @{a + h}, so the graph is concave @{s > 0 ? "up" : "down"} there.
          - title: Compare the tangent with the curve
            text: |
              Such a curve peels away @{s > 0 ? "above" : "below"} its tangent on both sides of the point of contact. So the tangent's value of @{V + m * h} is too @{s > 0 ? "low" : "high"}, whichever way we stepped.
        takeaway: Concavity, not the direction of the graph or of the step, decides whether a tangent estimate is high or low.
      - id: one-to-the-infinity
        title: A base near one with a huge exponent
        skill: 4
        kind: chain
        variants:
          - {k: 2, m: 2}
          - {k: 3, m: 2}
          - {k: 4, m: 3}
        let:
          L: m * (k + 1)
        prompt: |
          What does $(e^x + @{k}x)^{@{m}/x}$ approach as $x \to 0^+$?
        choice:
          right:
            value: exp(L)
            text: $e^@{L}$
          wrong:
            - value: '1'
              text: $1$
              why: That treats the base as exactly 1. It is slightly above 1, and the huge exponent magnifies the difference.
            - value: L
              text: $@{L}$
              why: That is the limit of the logarithm. Raising $e$ to it gives the limit of the original expression.
            - value: exp(m * k)
              text: $e^@{m * k}$
              why: That replaces $e^x$ with 1 too early. Its slope of 1 adds to the slope of $@{k}x$.
        verify: f(t) = (exp(t) + k*t)^(m/t); near(answer, f(1e-7), 1e-3)
        steps:
          - title: Turn the power into a quotient
            text: |
              The base approaches 1 while the exponent grows without bound, which decides nothing. Call the expression $y$ and take its logarithm.
              $$\ln y = \frac{@{m}\ln(e^x + @{k}x)}{x}$$
          - title: Find the limit of the logarithm
            text: |
              The top and bottom both approach zero, so use L'Hôpital's rule. The bottom's derivative is 1, which leaves the top's derivative:
              $$\lim_{x \to 0^+} \frac{@{m}(e^x + @{k})}{e^x + @{k}x} = \frac{@{m} \cdot @{k + 1}}{1} = @{L}$$
          - title: Undo the logarithm
            text: |
              We have shown that $\ln y$ approaches @{L}. The exponential is continuous, so $y = e^{\ln y}$ approaches $e^@{L}$.
        takeaway: For an indeterminate power, find the limit of its logarithm and then exponentiate.
  - id: optimization
    title: Finding the Best Design
    cards:
      - title: Objective and constraint
        text: |
          The **objective** is the quantity to make as large or as small as possible. The **constraint** is the condition that must hold. Solve the constraint for one variable and substitute, so that the objective has only one variable left.

          A rectangular patio must cover 36 m², with the least edging. The objective is $P = 2x + 2y$ and the constraint is $xy = 36$. Since $y = 36/x$,
          $$P(x) = 2x + \frac{72}{x}, \quad x > 0$$
      - title: Find the critical point and justify it
        text: |
          For the patio, $P'(x) = 2 - 72/x^2$ is zero when $x^2 = 36$. A length cannot be negative, so $x = 6$.

          The derivative is negative before 6 and positive after it, so this is the absolute minimum. On a closed interval, you can compare with the ends instead.

          Finish by rereading the question. It may want a dimension, here 6 m, or the best value itself, here $P(6) = 24$ m.
        figures:
          - alt: The perimeter falls to its lowest point, 24 m, at a side of 6 m and then rises.
            plot: |
              x 0..16 "x (m)" step=2
              y 0..60 "P (m)" step=12
              axes height=130
              fn 2*x + 72/x on=1..16 blue
              guide 6,24
              point 6,24
    problems:
      - id: rectangle-under-arch
        title: A rectangle under an arch
        skill: 5
        variants:
          - {c: 12}
          - {c: 9}
          - {c: 15}
        prompt: |
          A rectangle stands on the $x$-axis with its top corners on the parabola $y = @{c} - x^2$. Its top right corner is $(x, y)$. Which function should be maximized to find the rectangle of greatest area?
        figures:
          - alt: A shaded rectangle centered on the y axis fits under an arch-shaped parabola. Its top right corner is marked (x, y).
            plot: |
              x -5..5 "x" bare
              y 0..@{c + 2} "y" bare
              axes height=150 nogrid
              polygon -1.5,0 1.5,0 1.5,@{c - 2.25} -1.5,@{c - 2.25} fill orange
              fn @{c} - x^2 blue
              point 1.5,@{c - 2.25} "(x, y)" above-right
        choice:
          right:
            value: '"2*x*(c - x^2)"'
            text: $A = 2x(@{c} - x^2)$
          wrong:
            - value: '"x^2*(c - x^2)"'
              text: $A = x^2(@{c} - x^2)$
              why: That multiplies the two halves of the base. Their lengths add, giving $2x$.
            - value: '"4*x + 2*(c - x^2)"'
              text: $A = 4x + 2(@{c} - x^2)$
              why: That adds the four sides, which gives the perimeter.
            - value: '"2*x*(c - 4*x^2)"'
              text: $A = 2x(@{c} - 4x^2)$
              why: That puts the full width $2x$ into the parabola. The corner is only $x$ from the axis.
        verify: sameFn(answer, A(u) = integrate(g(t) = c - u^2, -u, u), 0.3, 2.5)
        steps:
          - title: Write the area with both coordinates
            text: |
              The parabola is symmetric, so the base runs from $-x$ to $x$ and has length $2x$. With height $y$, the area is $A = 2xy$.
          - title: Use the curve as the constraint
            text: |
              The corner must lie on the parabola, so choosing $x$ fixes the height at $@{c} - x^2$.
              $$A = 2x(@{c} - x^2)$$
          - title: Test the extreme shapes
            text: |
              At $x = 0$ the rectangle has no width, and at $x = @{surd(c)}$ it has no height. The formula gives zero for both, so the greatest area lies in between.
        takeaway: When a point must lie on a curve, the curve's equation is the constraint.
      - id: metal-in-a-can
        title: The metal in a can
        skill: 5
        variants:
          - {V: 330}
          - {V: 500}
          - {V: 750}
        prompt: |
          A cylindrical can, closed at both ends, must hold @{V} cm³. Which expression gives its total surface area, in cm², in terms of its radius $r$ alone?
        choice:
          right:
            value: '"2*pi*x^2 + 2*V/x"'
            text: $2\pi r^2 + @{2 * V}/r$
          wrong:
            - value: '"pi*x^2 + 2*V/x"'
              text: $\pi r^2 + @{2 * V}/r$
              why: That counts one circular end. A closed can has a lid as well as a base.
            - value: '"2*pi*x^2 + V/x"'
              text: $2\pi r^2 + @{V}/r$
              why: That takes the side as $\pi rh$. Its width when unrolled is the full circumference, $2\pi r$.
            - value: '"2*pi*x^2 + 2*V/x^2"'
              text: $2\pi r^2 + @{2 * V}/r^2$
              why: That loses the $r$ in the circumference, which cancels one $r$ from the height's denominator.
        verify: 'h = root(g(t) = pi*16*t - V, 0, 100); near(at(answer, 4), slope(W(d) = pi*(4 + d)^2*(h + 2*d), 0), 1e-5)'
        steps:
          - title: Add up the pieces of the surface
            text: |
              There are two disks, and a side that unrolls into a rectangle of width $2\pi r$ and height $h$.
              $$S = 2\pi r^2 + 2\pi rh$$
          - title: Solve the constraint for the height
            text: |
              The volume is fixed, so a wider can must be shorter. From $\pi r^2 h = @{V}$,
              $$h = \frac{@{V}}{\pi r^2}$$
          - title: Substitute and simplify
            text: |
              In the side's term, $\pi$ and one factor of $r$ cancel.
              $$\begin{aligned} S &= 2\pi r^2 + 2\pi r \cdot \frac{@{V}}{\pi r^2} \\ &= 2\pi r^2 + \frac{@{2 * V}}{r} \end{aligned}$$
        takeaway: Solve the constraint for whichever variable is easier to isolate, and substitute it into the objective.
      - id: pens-along-a-wall
        title: Two pens along a wall
        skill: 6
        variants:
          - {F: 60}
          - {F: 96}
          - {F: 84}
        prompt: |
          A farmer has @{F} m of fence to enclose a rectangle against a long wall and to divide it into two pens, as shown. The wall needs no fence. What is the greatest total area?
        figures:
          - alt: Three fences of length x run out from a wall. One fence of length y, parallel to the wall, joins their far ends.
            diagram: |
              height 120
              ground -1,3 9,3 above
              line 0,3 0,0 "x" blue left
              line 4,3 4,0 "x" blue left
              line 8,3 8,0 "x" blue right
              line 0,0 8,0 blue
              dim 0,0 8,0 "y" below
        number:
          answer: F^2 / 12
          unit: m²
          slips:
            - value: F^2 / 16
              why: That assumes a square is best. Here depth uses three fences and length only one, so a longer shape wins.
            - value: F^2 / 8
              why: That leaves the dividing fence out of the @{F} m.
            - value: F / 6
              why: That is the best depth $x$. The question asks for the area it gives.
        verify: A(w) = w * (F - w) / 3; near(answer, A(argmax(A, 0, F)))
        steps:
          - title: Account for all the fence
            text: |
              Three pieces have length $x$ and one has length $y$, so $3x + y = @{F}$. That gives $y = @{F} - 3x$.
          - title: Write the area in one variable
            text: |
              The two pens together make one rectangle of area $xy$.
              $$A = x(@{F} - 3x) = @{F}x - 3x^2$$
          - title: Find the best depth
            text: |
              The derivative $@{F} - 6x$ is zero at $x = @{F / 6}$ m. The area is zero at both extremes, $x = 0$ and $x = @{F / 3}$, so this critical point is the maximum.
          - title: Work out the area there
            text: |
              The long side gets the remaining $@{F} - @{F / 2} = @{F / 2}$ m.
              $$A = @{F / 6} \times @{F / 2} = @{F^2 / 12}\ \text{m}^2$$
        takeaway: Count every piece in the constraint, since a missing side or an extra divider changes the best shape.
      - id: folded-tray
        title: Folding a sheet into a tray
        skill: 6
        kind: chain
        variants:
          - {a: 10, b: 16}
          - {a: 16, b: 21}
          - {a: 24, b: 45}
        let:
          D: sqrt(a^2 - a * b + b^2)
          lo: (a + b - D) / 6
          hi: (a + b + D) / 6
        prompt: |
          A square of side $x$ is cut from each corner of a @{a} cm by @{b} cm sheet, and the flaps are folded up to make an open tray. Which $x$ gives the greatest volume?
        figures:
          - alt: A @{a} cm by @{b} cm sheet has a square of side x missing from each corner. Dashed fold lines outline the base.
            diagram: |
              height 160
              polygon 1.2,0 8.8,0 8.8,1.2 10,1.2 10,5.3 8.8,5.3 8.8,6.5 1.2,6.5 1.2,5.3 0,5.3 0,1.2 1.2,1.2 fill blue
              rect 1.2,1.2 8.8,5.3 dashed thin
              dim 0,0 10,0 "@{b} cm" below
              dim 10,0 10,6.5 "@{a} cm" right
              dim 0,6.5 1.2,6.5 "x" above offset=6
        number:
          answer: lo
          unit: cm
          slips:
            - value: hi
              why: That is the other zero of $V'$. Two cuts that long would not fit across the @{a} cm side.
            - value: 2 * lo
              why: That takes only one $x$ off each side. A square is cut from both ends, so each side loses $2x$.
        verify: near(answer, argmax(V(t) = t*(a - 2*t)*(b - 2*t), 0, a/2), 1e-4)
        steps:
          - title: Write the tray's dimensions in terms of the cut
            text: |
              The flaps make the height $x$, and each side of the base loses $x$ at both ends.
              $$\begin{aligned} V &= x(@{a} - 2x)(@{b} - 2x) \\ &= @{poly([4, -2 * (a + b), a * b, 0])} \end{aligned}$$
              The short side limits the cut to $0 \le x \le @{a / 2}$.
          - title: Find the critical points
            text: |
              The volume stops growing where its derivative is zero.
              $$@{poly([12, -4 * (a + b), a * b])} = 0$$
              The discriminant is $@{16 * D^2} = @{4 * D}^2$, so the quadratic formula gives
              $$x = \frac{@{4 * (a + b)} \pm @{4 * D}}{24}$$
          - title: Keep the cut that can be made
            text: |
              The roots are $@{lo}$ and $@{frac(a + b + D, 6)}$, and the larger is beyond @{a / 2}. The volume is zero at both ends of the allowed range, so $x = @{lo}$ cm gives the maximum, @{lo * (a - 2 * lo) * (b - 2 * lo)} cm³.
        takeaway: Work out the physically possible range early, because the algebra may offer a critical point outside it.
      - id: cheapest-bin
        title: The cheapest open bin
        skill: 6
        kind: chain
        variants:
          - {V: 12, p: 30, q: 10}
          - {V: 54, p: 20, q: 5}
          - {V: 80, p: 25, q: 10}
        let:
          s: round(cbrt(2 * q * V / p))
          K: 4 * q * V
        prompt: |
          A grain bin with a square base, vertical sides and no top must hold @{V} m³. The base costs \$@{p} per square meter, and the sides cost \$@{q} per square meter. What is the least that the bin can cost?
        number:
          answer: p * s^2 + K / s
          decimals: 0
          unit: $
          slips:
            - value: (p + 4 * q) * V^(2 / 3)
              why: That builds a cube. At these prices, a narrower and taller bin is cheaper.
            - value: p * (2 * V)^(2 / 3) + K / (2 * V)^(1 / 3)
              why: That prices the bin with the least surface area. The base and sides cost different amounts, so least material is not least cost.
            - value: s
              why: That is the best width of the base, in meters. It still has to go into the cost.
        verify: C(h) = p*V/h + 4*q*h*sqrt(V/h); near(answer, C(argmin(C, 0.1, 30)))
        steps:
          - title: Price the five faces
            text: |
              With base width $x$ and height $h$, the base has area $x^2$ and each of the four sides has area $xh$.
              $$C = @{p}x^2 + @{4 * q}xh$$
          - title: Remove the height with the volume
            text: |
              The constraint $x^2 h = @{V}$ gives $h = @{V}/x^2$.
              $$C = @{p}x^2 + \frac{@{K}}{x}$$
          - title: Find where the cost stops falling
            text: |
              Set the derivative to zero and multiply through by $x^2$.
              $$\begin{aligned} @{2 * p}x - @{K}/x^2 &= 0 \\ x^3 &= @{s^3} \end{aligned}$$
              The derivative is negative below $x = @{s}$ m and positive above it, so this is the minimum.
          - title: Price that design
            text: |
              The base and the sides together cost, in dollars,
              $$@{p}(@{s})^2 + \frac{@{K}}{@{s}} = @{p * s^2 + K / s}$$
        takeaway: When materials differ in price, weight each area by its price before you differentiate.
      - id: cable-across-river
        title: Routing a cable across a river
        skill: 6
        kind: chain
        variants:
          - {w: 120, D: 500, a: 50, b: 30}
          - {w: 240, D: 600, a: 65, b: 25}
          - {w: 90, D: 400, a: 50, b: 40}
        let:
          g: sqrt(a^2 - b^2)
          X: w * b / g
        prompt: |
          A cable must run from P to Q, which is @{D} m downstream on the far side of a straight river @{w} m wide. It goes straight under the water to a landing point, then along the bank.

          Cable costs \$@{a} per meter under water and \$@{b} per meter on land. In the cheapest route, how long is the part **on land**?
        figures:
          - alt: The cable slants from P across a river @{w} m wide and lands a distance x downstream. It follows the bank to Q, which is @{D} m downstream of P.
            diagram: |
              height 170
              rect 0,0 10,3 fill blue thin
              line 0,0 4,3 10,3 thick orange
              point 0,0 "P" below-right
              point 10,3 "Q" right
              dim 0,3 4,3 "x" above
              dim 0,3 10,3 "@{D} m" above offset=44
              dim 0,0 0,3 "@{w} m" left
        number:
          answer: D - X
          unit: m
          slips:
            - value: X
              why: That is how far downstream the cable lands. The land part is the rest of the @{D} m.
            - value: D
              why: That crosses at a right angle. A slight slant adds almost no underwater cable and saves some on land.
            - value: D - w * b / a
              why: That sets $x/@{w}$ equal to the price ratio. The derivative has the slanting length in that denominator, not the river's width.
        verify: near(answer, argmin(C(t) = b*t + a*hypot(w, D - t), 0, D), 1e-4)
        steps:
          - title: Write the cost in terms of the landing point
            text: |
              Landing $x$ meters downstream makes the underwater part a hypotenuse and leaves $@{D} - x$ meters on land.
              $$\begin{aligned} C &= @{a}\sqrt{x^2 + @{w}^2} \\ &\quad + @{b}(@{D} - x) \end{aligned}$$
          - title: Differentiate the cost
            text: |
              Moving the landing downstream adds underwater cost and saves land cost.
              $$C' = \frac{@{a}x}{\sqrt{x^2 + @{w}^2}} - @{b}$$
              This starts at $-@{b}$ and keeps increasing, so its zero is the minimum.
          - title: Solve for the balance point
            text: |
              Set $C' = 0$, clear the fraction and square both sides.
              $$\begin{aligned} @{a^2}x^2 &= @{b^2}(x^2 + @{w}^2) \\ @{g^2}x^2 &= @{b^2} \cdot @{w}^2 \\ @{g}x &= @{b} \cdot @{w} \end{aligned}$$
              So $x = @{X}$ m, which is short of Q.
          - title: Find what is left for the bank
            text: |
              The land part runs from the landing point to Q.
              $$@{D} - @{X} = @{D - X}\ \text{m}$$
        takeaway: Where a total cost has zero derivative, one part's cost is rising exactly as fast as the other's is falling.
