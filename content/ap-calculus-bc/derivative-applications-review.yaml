skills:
  - Solve motion problems and related rates problems with angles
  - Apply L'Hospital's rule more than once
  - Use a differential equation to judge a tangent line estimate
  - Pick the existence theorem that supports a claim about a table
  - Find extrema and inflection points of a composite from a derivative's graph
  - Optimize a function that contains a parameter
lessons:
  - id: rates-and-limits
    title: Turning Angles and Stubborn Limits
    cards:
      - title: Relate first, substitute last
        text: |
          Write an equation that holds at **every** moment, differentiate it with respect to $t$, and only then put in this moment's values. Angles must be in radians.

          In the triangle shown, $y = 10\tan\theta$, so
          $$\frac{dy}{dt} = 10\sec^2\theta\,\frac{d\theta}{dt}$$
          If $\theta$ grows at 0.1 rad/s, then at $\theta = \pi/4$ the height grows at $10(2)(0.1) = 2$ m/s.

          Without a right angle, use the law of cosines, where $\theta$ is opposite the side $c$:
          $$c^2 = a^2 + b^2 - 2ab\cos\theta$$
        figures:
          - alt: A right triangle has a fixed base of 10 m, a height y, and the angle θ opposite the height.
            diagram: |
              height 120
              polygon 0,0 6,0 6,4 "10 m" "y" ""
              rightangle 0,0 6,0 6,4
              angle 6,0 0,0 6,4 "θ"
      - title: Acceleration is a rate in time
        text: |
          On a line, velocity is $v = dx/dt$ and acceleration is $a = dv/dt$. If the velocity is given in terms of **position**, finding $a$ is a related rates problem, because $x$ itself changes with time.

          For $v = x^2$, the chain rule gives
          $$a = 2x\,\frac{dx}{dt} = 2x \cdot x^2$$
          So at $x = 3$ the acceleration is 54, although $dv/dx$ is only 6.
      - title: Check the form before every pass
        text: |
          If $f/g$ has the form $0/0$ or $\infty/\infty$, L'Hospital's rule says that it has the same limit as $f'/g'$, when that limit exists. If the new quotient is still indeterminate, repeat.
          $$\begin{aligned} \lim_{x \to 0} \frac{1 - \cos x}{x^2} &= \lim_{x \to 0} \frac{\sin x}{2x} \\ &= \lim_{x \to 0} \frac{\cos x}{2} \end{aligned}$$
          The last quotient is not indeterminate, so stop and substitute: the limit is $1/2$. Another pass would give a wrong answer.
    problems:
      - id: double-zero-at-one
        title: A quotient that stays indeterminate
        skill: 2
        variants:
          - {n: 4}
          - {n: 5}
          - {n: 7}
        prompt: |
          Evaluate
          $$\lim_{x \to 1} \frac{x^@{n} - @{n}x + @{n - 1}}{x\ln x - x + 1}$$
        number:
          answer: n * (n - 1)
          slips:
            - value: '0'
              why: That stops when the top is 0 after one pass. The bottom, $\ln x$, is 0 there too.
            - value: -n * (n - 1) * (n - 2)
              why: That makes a third pass. After two, the quotient is no longer indeterminate.
        verify: 'F(t) = (t^n - n*t + n - 1) / (t*log(t) - t + 1); near(answer, (F(1.001) + F(0.999)) / 2, 1e-3)'
        steps:
          - title: Check the form
            text: |
              At $x = 1$ the top is $1 - @{n} + @{n - 1} = 0$ and the bottom is $0 - 1 + 1 = 0$, so L'Hospital's rule applies.
          - title: Differentiate the top and bottom separately
            text: |
              By the product rule the bottom gives $\ln x + 1 - 1$. The new quotient is
              $$\frac{@{n}x^@{n - 1} - @{n}}{\ln x}$$
              Both parts still approach 0.
          - title: Make a second pass
            text: |
              This time the bottom does not vanish, so we can substitute.
              $$\lim_{x \to 1} \frac{@{n * (n - 1)}x^@{n - 2}}{1/x} = @{n * (n - 1)}$$
        takeaway: Repeat L'Hospital's rule while the form is indeterminate, and stop as soon as it is not.
      - id: acceleration-from-position-rule
        title: Velocity given by position
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 4}
          - {a: 5, b: 2}
          - {a: 2, b: 6}
        let:
          V: a + b / 2
        prompt: |
          A particle moves along the $x$-axis. Whenever it is at position $x$, its velocity is $v = @{a} + @{b}\sin x$. What is its acceleration at a moment when $x = \pi/6$?
        choice:
          show: '$@{surd(3, it)}$'
          right: {value: b * V / 2}
          wrong:
            - value: b / 2
              why: That is $dv/dx$, the change in velocity per unit of distance. Acceleration is per unit of time.
            - value: -b * V / 2
              why: That differentiates the sine as a negative cosine, which is its antiderivative.
            - value: a * b / 2
              why: That uses only the constant @{a} for $dx/dt$. The velocity here includes the sine term.
        verify: 'X = ode(f(t, y) = a + b*sin(y), 0, pi/6, 1e-5); near(answer*sqrt(3), b*(sin(X) - 0.5)/1e-5, 1e-3)'
        steps:
          - title: Differentiate with respect to time
            text: |
              Acceleration is $dv/dt$, and $v$ depends on $t$ only through $x$. By the chain rule,
              $$\frac{dv}{dt} = @{b}\cos x \cdot \frac{dx}{dt}$$
          - title: Find the rate of change of position
            text: |
              The factor $dx/dt$ is the velocity itself. With $\sin(\pi/6) = \tfrac12$,
              $$\frac{dx}{dt} = @{a} + @{b / 2} = @{V}$$
          - title: Multiply the two rates
            text: |
              The cosine of $\pi/6$ is $\sqrt{3}/2$.
              $$\frac{dv}{dt} = @{b} \cdot \frac{\sqrt{3}}{2} \cdot @{V} = @{surd(3, b * V / 2)}$$
        takeaway: When velocity is given in terms of position, the acceleration is $v$ times $dv/dx$.
      - id: rotating-beam
        title: A spot of light on a wall
        skill: 1
        kind: chain
        variants:
          - {d: 10, L: 20, n: 3}
          - {d: 8, L: 12, n: 2}
          - {d: 5, L: 15, n: 4}
        prompt: |
          A lamp @{d} m from a long straight wall turns at @{n} revolutions per minute, sweeping a horizontal beam along the wall. How fast is the spot of light moving when it is @{L} m from the **lamp**?
        figures:
          - alt: Seen from above, a lamp is @{d} m from a wall. Its beam makes an angle θ with the perpendicular and meets the wall a distance x along it.
            diagram: |
              height 150
              ground -1,4 8,4 above
              line 0,0 0,4 "@{d} m" dashed left
              line 0,0 6.5,4 "beam" orange below-right
              rightangle 0,0 0,4 6.5,4
              angle 6.5,4 0,0 0,4 "θ"
              text 2.8,3.55 "x"
              point 0,0 "Lamp" below
        choice:
          show: '$@{pifrac(it)}$ m/min'
          right: {value: 2 * n * L^2 / d}
          wrong:
            - value: 2 * n * L
              why: That is the speed of a point carried around a circle of radius @{L} m. The spot also slides outward along the beam.
            - value: 2 * n * d
              why: That leaves out $\sec^2\theta$. It is the spot's speed at the point nearest the lamp.
            - value: 2 * n * (L^2 + d^2) / d
              why: That measures the @{L} m along the wall. It is the length of the beam, the hypotenuse.
        verify: 'near(answer * pi, (d*tan(acos(d/L) + 2*pi*n*1e-8) - sqrt(L^2 - d^2)) / 1e-8, 1e-4)'
        steps:
          - title: Relate the spot's position to the angle
            text: |
              The distance to the wall is fixed, so $x = @{d}\tan\theta$ at all times.
              $$\frac{dx}{dt} = @{d}\sec^2\theta\,\frac{d\theta}{dt}$$
          - title: Put the turning rate in radians
            text: |
              The derivative of the tangent assumes radians, and a revolution is $2\pi$ of them.
              $$\frac{d\theta}{dt} = @{2 * n}\pi\ \text{rad/min}$$
          - title: Read the secant from the triangle
            text: |
              Hypotenuse over adjacent gives $\sec\theta = @{L}/@{d} = @{L / d}$, so the angle itself is not needed.
              $$@{d}(@{L / d})^2(@{2 * n}\pi) = @{2 * n * L^2 / d}\pi\ \text{m/min}$$
        takeaway: Read trigonometric values straight from the triangle's sides, and convert revolutions to radians.
      - id: limit-with-unknown-function
        title: A limit from three derivative values
        skill: 2
        kind: chain
        variants:
          - {k: 3, A: 2, B: 5, C: 4}
          - {k: 5, A: 3, B: -4, C: 2}
          - {k: 4, A: 1, B: 2, C: -3}
        prompt: |
          The function $f$ has a continuous second derivative, with $f(0) = @{A}$, $f'(0) = @{B}$ and $f''(0) = @{C}$. Find
          $$\lim_{x \to 0} \frac{f(@{k}x) - @{k}f(x) + @{(k - 1) * A}}{x\sin x}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: (k^2 - k) * C / 2}
          wrong:
            - value: '0'
              why: That omits the chain rule's second factor of @{k}, so the two $f''$ terms seem to cancel.
            - value: (k^2 - k) * C
              why: That takes the second derivative of $x\sin x$ at 0 to be 1. The product rule gives $\cos x$ twice.
            - value: k^2 * C / 2
              why: That treats $@{k}f'(x)$ as a constant in the second pass. Its derivative is $@{k}f''(x)$.
        verify: 'f(t) = A + B*sin(t) + C*(1 - cos(t)); Q(t) = (f(k*t) - k*f(t) + (k - 1)*A) / (t*sin(t)); near(answer, (Q(0.001) + Q(-0.001)) / 2, 1e-3)'
        steps:
          - title: Check the form with the given values
            text: |
              Since $f$ is continuous, the top approaches $@{A} - @{k}(@{A}) + @{(k - 1) * A} = 0$. The bottom approaches 0 too.
          - title: Apply the rule and check again
            text: |
              The chain rule brings a factor of @{k} out of $f(@{k}x)$.
              $$\frac{@{k}f'(@{k}x) - @{k}f'(x)}{\sin x + x\cos x}$$
              At 0 the two terms on top cancel, and the bottom is 0 again.
          - title: Apply the rule a second time
            text: |
              Another factor of @{k} appears in the first term only.
              $$\frac{@{k^2}f''(@{k}x) - @{k}f''(x)}{2\cos x - x\sin x}$$
          - title: Substitute using continuity
            text: |
              Because $f''$ is continuous, both of its values approach $@{C}$.
              $$\frac{@{k^2}(@{C}) - @{k}(@{C})}{2} = @{(k^2 - k) * C / 2}$$
        takeaway: Each pass of L'Hospital's rule pulls another chain rule factor out of a composite.
      - id: opening-arms
        title: The gap between two hinged arms
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 8, w: 3}
          - {a: 5, b: 8, w: 4}
          - {a: 8, b: 15, w: 5}
        let:
          c: sqrt(a^2 + b^2 - a * b)
          K: a * b / (2 * c * w)
        prompt: |
          Two rigid arms, @{a} ft and @{b} ft long, are hinged at one end. The angle $\theta$ between them increases at $\tfrac{1}{@{w}}$ radian per second. How fast, in feet per second, is the distance $z$ between their free ends increasing when $\theta = \pi/3$?
        figures:
          - alt: Arms of @{a} ft and @{b} ft meet at the angle θ. A dashed segment z joins their free ends.
            diagram: |
              height 140
              line 0,0 @{b},0 "@{b} ft" thick below
              line 0,0 @{a}<60 "@{a} ft" thick above-left
              line @{a}<60 @{b},0 "z" dashed orange above-right
              angle @{b},0 0,0 @{a}<60 "θ"
        choice:
          show: '$@{surd(3, it / sqrt(3))}$'
          right: {value: K * sqrt(3)}
          wrong:
            - value: 2 * K * sqrt(3)
              why: That differentiates $z^2$ as $z\,z'$, without the factor 2.
            - value: K * w * sqrt(3)
              why: That is $dz/d\theta$, in feet per radian. It still has to be multiplied by $d\theta/dt$.
            - value: K
              text: $@{frac(K)}$
              why: That uses $\tfrac12$ for $\sin(\pi/3)$, which is the cosine's value.
        verify: 'near(answer, slope(Z(t) = hypot(a*cos(pi/3 + t/w) - b, a*sin(pi/3 + t/w)), 0), 1e-4)'
        steps:
          - title: Relate the distance to the angle
            text: |
              The triangle need not have a right angle, so use the law of cosines.
              $$z^2 = @{a^2 + b^2} - @{2 * a * b}\cos\theta$$
          - title: Find the distance at this moment
            text: |
              With $\cos(\pi/3) = \tfrac12$,
              $$z = \sqrt{@{a^2 + b^2} - @{a * b}} = @{c}\ \text{ft}$$
          - title: Differentiate with respect to time
            text: |
              The arms keep their lengths, so only $z$ and $\theta$ change.
              $$2z\frac{dz}{dt} = @{2 * a * b}\sin\theta\,\frac{d\theta}{dt}$$
          - title: Solve for the rate
            text: |
              Divide by $2z = @{2 * c}$. In feet per second,
              $$\frac{dz}{dt} = \frac{@{2 * a * b}}{@{2 * c}} \cdot \frac{\sqrt{3}}{2} \cdot \frac{1}{@{w}} = @{surd(3, K)}$$
        takeaway: The law of cosines links a changing angle to the side opposite it in any triangle.
      - id: sight-line-to-particle
        title: The angle to a moving particle
        skill: 1
        kind: chain
        variants:
          - {c: 2, a: 2, v: 4}
          - {c: 3, a: 1, v: 2}
          - {c: 6, a: 3, v: 6}
        let:
          T: a + c / a
          R: (1 - c / a^2) * v
        prompt: |
          A particle moves along $y = x^2 + @{c}$ in the first quadrant, with $dx/dt = @{v}$ units per second. The segment from the origin to the particle makes an angle $\theta$ with the positive $x$-axis. What is $d\theta/dt$, in radians per second, when $x = @{a}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: R / (1 + T^2)}
          wrong:
            - value: R
              why: That is the rate of change of $\tan\theta$. It must be divided by $\sec^2\theta$.
            - value: 2 * v / (1 + T^2)
              why: That differentiates $y/x$ as if the $x$ underneath were fixed. Both legs of the triangle change.
            - value: R / v / (1 + T^2)
              why: That is $d\theta/dx$. The chain rule also needs the factor $dx/dt$.
        verify: 'near(answer, slope(A(t) = atan2((a + v*t)^2 + c, a + v*t), 0), 1e-4)'
        steps:
          - title: Express the angle through one variable
            text: |
              The segment's slope is $y/x$, and the curve gives $y$ in terms of $x$.
              $$\tan\theta = \frac{x^2 + @{c}}{x} = x + \frac{@{c}}{x}$$
          - title: Differentiate both sides in time
            text: |
              Both $\theta$ and $x$ depend on $t$.
              $$\sec^2\theta\,\frac{d\theta}{dt} = \left(1 - \frac{@{c}}{x^2}\right)\frac{dx}{dt}$$
              At $x = @{a}$ the right side is $@{frac(1 - c / a^2)} \cdot @{v} = @{frac(R)}$.
          - title: Get the secant from the tangent
            text: |
              At this moment $\tan\theta = @{T}$, so $\sec^2\theta = 1 + @{T}^2 = @{1 + T^2}$. Dividing by it,
              $$\frac{d\theta}{dt} = @{frac(R / (1 + T^2))}\ \text{rad/s}$$
        takeaway: When both legs of a triangle change, use the path's equation to write the tangent in one variable.
  - id: estimates-and-guarantees
    title: Estimates and Guarantees
    cards:
      - title: Concavity from a differential equation
        text: |
          A tangent line lies **below** a concave up graph and **above** a concave down one. A differential equation gives the concavity without being solved: differentiate it, remembering that $y$ depends on $x$.

          If $y' = xy$ and $y(1) = 2$, the slope there is 2, so $y(1.1) \approx 2.2$. Then
          $$y'' = y + xy' = y + x^2y$$
          This is positive while $y > 0$, so the graph bends up and 2.2 is an underestimate.
      - title: Three existence theorems
        text: |
          Let $f$ be continuous on $[a, b]$.

          - **Intermediate Value Theorem (IVT):** $f$ takes every value between $f(a)$ and $f(b)$.
          - **Extreme Value Theorem (EVT):** $f$ has a greatest and a least value on $[a, b]$.
          - **Mean Value Theorem (MVT):** if $f$ is also differentiable on $(a, b)$, then for some $c$ in $(a, b)$,

          $$f'(c) = \frac{f(b) - f(a)}{b - a}$$
          None of them says where the point is, or what $f$ does everywhere else.
      - title: Apply a theorem to the derivative
        text: |
          If $f$ is twice differentiable, then $f'$ is itself continuous and differentiable, so the theorems apply to $f'$ too.

          Suppose $f(0) = 1$, $f(2) = 7$ and $f(3) = 10$. Both secants have slope 3, so the MVT gives one point in $(0, 2)$ and another in $(2, 3)$ where $f' = 3$. The MVT applied to $f'$ between those two points then gives a place where $f'' = 0$.
    problems:
      - id: claims-and-theorems
        title: Four claims and their theorems
        skill: 4
        variants:
          - {A: 2, B: 14, p: -1, q: 1, V: 9}
          - {A: 1, B: 21, p: -2, q: 2, V: 12}
        prompt: |
          The function $f$ is twice differentiable.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | 1 | @{A} | $@{p}$ |
          | 5 | @{B} | $@{q}$ |

          Each equation holds for some $c$ in $(1, 5)$. Match it to the use of the Intermediate Value Theorem (IVT) or Mean Value Theorem (MVT) on $[1, 5]$ that proves it.
        match:
          - left: $f(c) = @{V}$
            right: IVT applied to $f$
            why: The value @{V} lies between the heights @{A} and @{B}.
          - left: $f'(c) = @{(B - A) / 4}$
            right: MVT applied to $f$
            why: This is the average rate of change of $f$. It is not between the two listed values of $f'$.
          - left: $f'(c) = 0$
            right: IVT applied to $f'$
            why: The continuous function $f'$ goes from negative to positive.
          - left: $f''(c) = @{(q - p) / 4}$
            right: MVT applied to $f'$
            why: This is the average rate of change of $f'$.
        steps:
          - title: Check what the hypothesis provides
            text: |
              Since $f''$ exists, both $f$ and $f'$ are differentiable, and so continuous. Both theorems apply to both columns.
          - title: Look for values between a column's entries
            text: |
              The IVT fills in values of the same function. Here $@{A} < @{V} < @{B}$ for $f$, and $@{p} < 0 < @{q}$ for $f'$.
          - title: Find each column's average rate of change
            text: |
              The MVT gives a value of the **next** derivative.
              $$f'(c) = \frac{@{B} - @{A}}{5 - 1} = @{(B - A) / 4}$$
              $$f''(c) = \frac{@{q} - (@{p})}{5 - 1} = @{(q - p) / 4}$$
        takeaway: The IVT gives a value of the function it is applied to, and the MVT a value of that function's derivative.
      - id: tangent-estimate-to-the-left
        title: A tangent estimate and its direction
        skill: 3
        kind: chain
        variants:
          - {k: 2, b: 2}
          - {k: 8, b: 2}
          - {k: 6, b: 3}
        let:
          m: k - b^2
          S: -b^2 - 2 * b * m
          E: b - m / 10
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = @{k} - xy^2$ with $f(1) = @{b}$. The concavity of its graph does not change on $[0.9, 1]$. What does the tangent line at $x = 1$ give for $f(0.9)$?
        choice:
          show: '@{fix(it[1], 1)}, an @{it[2] > 0 ? "underestimate" : "overestimate"}'
          right: {value: '[E, sign(S)]'}
          wrong:
            - value: '[E, -sign(S)]'
              why: |
                The value is right, but $f''(1) = @{S}$, so the graph lies @{S > 0 ? "above" : "below"} its tangent on both sides.
            - value: '[b + m / 10, sign(S)]'
              why: That steps to the right, which estimates $f(1.1)$.
            - value: '[b + m / 10, -sign(S)]'
              why: That uses a step of $+0.1$, and also puts the tangent on the wrong side of the graph.
        verify: 'near(answer[1], b - 0.1 * (ode(f(t, y) = k - t*y^2, 1, b, 1.00001) - b) / 0.00001, 1e-3) and answer[2] == sign(ode(g(t, y) = (1 - t)*y^2 - k, 0, b, 0.1) - answer[1])'
        steps:
          - title: Get the slope from the equation
            text: |
              At $(1, @{b})$ the slope is $@{k} - @{b}^2 = @{m}$. Follow it for a step of $-0.1$.
              $$@{b} + (@{m})(-0.1) = @{fix(E, 1)}$$
          - title: Differentiate the equation
            text: |
              The term $xy^2$ needs the product rule, and its $y^2$ needs the chain rule.
              $$y'' = -y^2 - 2xyy'$$
              $$f''(1) = -@{b^2} - 2(@{b})(@{m}) = @{S}$$
          - title: Place the tangent against the graph
            text: |
              The graph is concave @{S > 0 ? "up" : "down"}, so the tangent lies @{S > 0 ? "below" : "above"} it, to the left as well as to the right. That makes @{fix(E, 1)} an @{S > 0 ? "underestimate" : "overestimate"}.
        takeaway: Stepping left changes the sign of the step, but not the side of the graph on which the tangent lies.
      - id: continuous-only
        title: What continuity alone promises
        skill: 4
        variants:
          - {A: 2, B: 8, V: 5}
          - {A: 1, B: 9, V: 6}
        prompt: |
          The function $f$ is continuous on $[0, 6]$.

          | $x$ | 0 | 2 | 6 |
          |---|---|---|---|
          | $f(x)$ | @{A} | @{B} | @{A} |

          Which statement about $f$ on $[0, 6]$ must be true?
        choice:
          right: $f$ has its maximum at some $c$ in $(0, 6)$
          wrong:
            - text: $f'(c) = 0$ for at least one $c$ in $(0, 6)$
              why: That needs the Mean Value Theorem, but $f$ is not known to be differentiable. Its peak could be a corner.
            - text: $f$ has its minimum at some $c$ in $(0, 6)$
              why: A minimum exists, but it could be the value @{A}, taken only at the endpoints.
            - text: $f(c) = @{V}$ for exactly two values of $c$ in $(0, 6)$
              why: The Intermediate Value Theorem gives at least two such points. The graph could cross that height more often.
        steps:
          - title: See which theorems the hypothesis allows
            text: |
              Continuity on a closed interval is enough for the Intermediate and Extreme Value Theorems. It is not enough for any claim about $f'$.
          - title: Locate the greatest value
            text: |
              By the Extreme Value Theorem, $f$ has a maximum. It is at least $f(2) = @{B}$, which beats both endpoint values, so it occurs inside $(0, 6)$.
          - title: Test the other claims on simple graphs
            text: |
              Join the three points with two segments. That graph has no horizontal tangent, and is lowest only at its ends. Adding a zigzag makes it cross the height @{V} more than twice.
        takeaway: An interior value that beats both endpoints forces an interior maximum, but not a horizontal tangent.
      - id: fewest-zeros-of-second-derivative
        title: Counting guaranteed zeros
        skill: 4
        kind: chain
        variants:
          - {Y: [0, 1, 5, 7, 12, 13]}
          - {Y: [1, 2, 5, 10, 12, 16]}
          - {Y: [2, 8, 12, 13, 16, 21]}
        let:
          S: diff(Y)
          D: diff(S)
          N: countOf(ch(j) = D[j] * D[j + 1] < 0, 1, 3)
        prompt: |
          The function $f$ has a continuous second derivative.

          | $x$ | $f(x)$ |
          |---|---|
          | 0 | @{Y[1]} |
          | 1 | @{Y[2]} |
          | 2 | @{Y[3]} |
          | 3 | @{Y[4]} |
          | 4 | @{Y[5]} |
          | 5 | @{Y[6]} |

          What is the least possible number of solutions of $f''(x) = 0$ in $(0, 5)$?
        number:
          answer: N
          slips:
            - value: '0'
              why: The values always rise, so $f'$ need not be zero. Zeros of $f''$ depend on how the slopes change.
            - value: N + 1
              why: That counts the stretches of rising or falling slope. A zero is forced only between two such stretches.
        verify: 'above(j) = Y[j] > (Y[j - 1] + Y[j + 1]) / 2; answer == countOf(flip(j) = above(j) != above(j + 1), 2, 4)'
        steps:
          - title: Turn the table into values of the derivative
            text: |
              Each interval has width 1. By the Mean Value Theorem, $f'$ equals each secant slope somewhere, so from left to right it takes the values
              $$@{S}$$
          - title: Turn those into signs of the second derivative
            text: |
              From one of these slopes to the next, the changes are
              $$@{D}$$
              By the Mean Value Theorem applied to $f'$, the function $f''$ takes these four signs in this order.
          - title: Count the forced crossings
            text: |
              Since $f''$ is continuous, the Intermediate Value Theorem gives a zero at each change of sign. The list has @{plural(N, "change")} of sign, and nothing forces a zero between equal signs.
        takeaway: Each time the secant slopes switch between rising and falling, the second derivative must pass through zero.
      - id: theorem-for-composite
        title: A guarantee for a composite function
        skill: 4
        kind: chain
        variants:
          - {F: [2, 5, 8, 14]}
          - {F: [1, 4, 13, 19]}
          - {F: [3, 6, 9, 12]}
        let:
          m: (F[2] - F[4]) / 3
          mf: (F[4] - F[1]) / 3
        prompt: |
          The functions $f$ and $g$ are differentiable, with $g(1) = 4$ and $g(4) = 2$. Let $h(x) = f(g(x))$.

          | $x$ | 1 | 2 | 3 | 4 |
          |---|---|---|---|---|
          | $f(x)$ | @{F[1]} | @{F[2]} | @{F[3]} | @{F[4]} |

          Which equation must hold for some $c$ in $(1, 4)$, and by which theorem?
        choice:
          right: $h'(c) = @{m}$, Mean Value Theorem
          wrong:
            - text: $h'(c) = @{mf}$, Mean Value Theorem
              why: That is the average rate of change of $f$ on $[1, 4]$. The inputs must pass through $g$ first.
            - text: $h(c) = @{F[1] + 1}$, Intermediate Value Theorem
              why: That value lies between $f(1)$ and $f(4)$, but not between $h(1) = @{F[4]}$ and $h(4) = @{F[2]}$.
            - text: $h'(c) = @{F[3]}$, Intermediate Value Theorem
              why: That number lies between two values of $h$, so it must be a value of $h$. It need not be a value of $h'$.
        steps:
          - title: Find the composite's values at the endpoints
            text: |
              Apply $g$, and look the result up in the table.
              $$\begin{aligned} h(1) &= f(4) = @{F[4]} \\ h(4) &= f(2) = @{F[2]} \end{aligned}$$
          - title: See which heights are guaranteed
            text: |
              A composite of differentiable functions is differentiable, and so continuous. The Intermediate Value Theorem guarantees every height between @{F[2]} and @{F[4]}, and says nothing about other heights.
          - title: See which slope is guaranteed
            text: |
              The Mean Value Theorem gives a point where the slope of $h$ equals its average rate of change.
              $$h'(c) = \frac{@{F[2]} - @{F[4]}}{4 - 1} = @{m}$$
        takeaway: Work out a composite's own endpoint values before applying any theorem to it.
      - id: starting-values-for-overestimate
        title: Which starting values give an overestimate
        skill: 3
        kind: chain
        variants:
          - {r: 2}
          - {r: 3}
          - {r: 4}
        let:
          k: 2 * r^3
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = y^2 - @{k}x$ with $f(0) = b$. What are all values of $b$ for which the tangent line at $x = 0$ overestimates $f(x)$ at all nearby points on both sides of 0?
        choice:
          right: {value: '"x < r"', text: '$b < @{r}$'}
          wrong:
            - value: '"x > r"'
              text: $b > @{r}$
              why: Those values make the graph concave up, and its tangent then lies below it.
            - value: '"x < r^3"'
              text: $b < @{r^3}$
              why: That differentiates $y^2$ as $2y$. With respect to $x$ it is $2yy'$.
            - value: '"x < 0"'
              text: $b < 0$
              why: That puts $x = 0$ in before differentiating, which loses the term $-@{k}$.
        verify: 'over(B) = ode(f(t, y) = y^2 - 2*r^3*t, 0, B, 0.001) < B + 0.001*B^2; countOf(ok(j) = at(answer, j + 0.5) == over(j + 0.5), -3, 6) == 10'
        steps:
          - title: Turn the overestimate into a condition on concavity
            text: |
              The tangent lies above the graph on both sides when the graph is concave down there. So we need the sign of $f''(0)$.
          - title: Differentiate before substituting
            text: |
              By the chain rule,
              $$y'' = 2yy' - @{k}$$
              At $x = 0$ we have $y = b$ and $y' = b^2$, so $f''(0) = 2b^3 - @{k}$.
          - title: Solve the inequality
            text: |
              Cubing keeps the order of numbers, so
              $$b^3 < @{r^3} \quad\Rightarrow\quad b < @{r}$$
          - title: Check the borderline value
            text: |
              For $b = @{r}$, $f''(0) = 0$ while $y''' = 2(y')^2 + 2yy''$ is positive. The concavity changes at 0, so the graph crosses its tangent, and this value is excluded.
        takeaway: Different solutions of one differential equation can bend different ways, so the starting point decides the error.
  - id: shape-and-optimization
    title: Composite Shapes and Best Values
    cards:
      - title: Read a derivative's graph through the chain rule
        text: |
          On a graph of $f'$, the **height** is $f'$ and the **slope** is $f''$. For a function $g$ built from $f$, write out $g'$ or $g''$ and then read the graph at the **inner** value.

          Let $g(x) = f(3x)$, so that $g'(x) = 3f'(3x)$. In the graph, $f'$ turns from positive to negative at 6, so $g$ has a relative maximum where $3x = 6$, at $x = 2$. Also $g''(x) = 9f''(3x)$ changes sign where $3x = 3$, so $g$ has an inflection point at $x = 1$.
        figures:
          - alt: The graph of f′ rises from (0, 1) to (3, 3), then falls through (6, 0) to (8, −2).
            plot: |
              x 0..8 "x" step=1
              y -2..4 "f′(x)" step=2
              axes height=120
              line 0,1 3,3 8,-2
      - title: Carry the parameter along
        text: |
          A parameter is a constant whose value you have not been told. Differentiate with respect to the variable only, and expect the critical point to depend on the parameter.

          For $f(x) = e^x - kx$ with $k > 0$, the derivative $e^x - k$ changes from negative to positive at $x = \ln k$. That is the only critical point, so it gives the absolute minimum. The minimum **value** is
          $$f(\ln k) = k - k\ln k$$
          On a closed interval, compare with the endpoints too. Which candidate wins may depend on the parameter.
    problems:
      - id: parameter-from-minimum
        title: A constant fixed by a minimum value
        skill: 6
        variants:
          - {r: 2}
          - {r: 4}
          - {r: 5}
        prompt: |
          For a positive constant $k$, the minimum value of $f(x) = x^2 + \dfrac{k}{x}$ on $x > 0$ is @{3 * r^2}. Find $k$.
        number:
          answer: 2 * r^3
          slips:
            - value: r
              why: That is where the minimum occurs. The constant is twice the cube of that number.
            - value: 2 * (3 * r^2)^3
              why: That treats @{3 * r^2} as the location of the minimum. It is the height there.
        verify: 'f(t) = t^2 + answer / t; near(f(argmin(f, 0.1, 100)), 3 * r^2, 1e-5)'
        steps:
          - title: Link the constant to the critical point
            text: |
              Call the critical point $c$.
              $$2c - \frac{k}{c^2} = 0 \quad\Rightarrow\quad k = 2c^3$$
              Since $f''(x) = 2 + 2k/x^3$ is positive, this point gives the minimum.
          - title: Use the height at that point
            text: |
              Replacing $k$ avoids cube roots.
              $$f(c) = c^2 + \frac{2c^3}{c} = 3c^2$$
              So $3c^2 = @{3 * r^2}$, and $c = @{r}$ because $c$ is positive.
          - title: Recover the constant
            text: |
              Go back to the critical point condition.
              $$k = 2(@{r})^3 = @{2 * r^3}$$
        takeaway: A stated extreme value gives two equations, one for the zero slope and one for the height.
      - id: maximum-of-tilted-composite
        title: A maximum read from a derivative's graph
        skill: 5
        kind: chain
        variants:
          - {k: 2}
          - {k: -2}
          - {k: 4}
        let:
          u: 8 - k / 2
        prompt: |
          The graph of $f'$, the derivative of $f$, consists of two segments. Let $g(x) = f(2x) @{term(-k, "x")}$ for $0 \le x \le 5$. At what value of $x$ does $g$ have its absolute maximum?
        figures:
          - alt: The graph of f′ rises from (0, 3) to (3, 5), then falls in a straight line through (8, 0) to (10, −2).
            plot: |
              x 0..10 "x" step=1
              y -2..6 "f′(x)" step=1
              axes height=200
              line 0,3 3,5 10,-2
        choice:
          show: '$@{it}$'
          right: {value: u / 2}
          wrong:
            - value: (8 - k) / 2
              why: That solves $f'(2x) = @{k}$, leaving out the chain rule's factor of 2.
            - value: '4'
              why: That maximizes $f(2x)$ alone. The linear term shifts the critical point.
            - value: '1.5'
              why: That is where $f'(2x)$ peaks, so $g$ is rising fastest there.
        verify: 'F(s) = s < 3 ? 3*s + s^2/3 : 24.5 - (8 - s)^2/2; near(answer, argmax(g(t) = F(2*t) - k*t, 0, 5), 1e-4)'
        steps:
          - title: Differentiate g
            text: |
              The inner function $2x$ contributes a factor of 2.
              $$g'(x) = 2f'(2x) @{signed(-k)}$$
              So $g'(x) = 0$ where $f'(2x) = @{k / 2}$.
          - title: Find that height on the graph
            text: |
              The graph has height $@{k / 2}$ only at the input @{u}. That input is $2x$, so $x = @{u / 2}$.
          - title: Check the sign on each side
            text: |
              The graph is above that height everywhere to the left and below it everywhere to the right. So $g$ rises until $x = @{u / 2}$ and falls afterward, and neither endpoint can be higher.
        takeaway: A linear term changes which height to look for on the graph of $f'$, and an inner function changes how to read the input.
      - id: rectangle-under-bell
        title: The largest rectangle under a bell curve
        skill: 6
        variants:
          - {A: 3}
          - {A: 5}
          - {A: 4}
        prompt: |
          A rectangle has its base on the $x$-axis and its two upper corners on $y = @{A}e^{-kx^2}$, where $k > 0$. What is its greatest possible area?
        figures:
          - alt: A rectangle centered on the y-axis stands under a bell-shaped curve. Its upper right corner is the point (x, y).
            plot: |
              x -3..3 "x" bare
              y 0..1.2 "y" bare
              axes nogrid height=130
              fn exp(-x^2/2)
              polygon -1.3,0 1.3,0 1.3,exp(-0.845) -1.3,exp(-0.845) fill orange
              point 1.3,exp(-0.845) "(x, y)" above-right
        choice:
          right: {value: '"2*A / sqrt(2*e*x)"', text: '$\dfrac{@{2 * A}}{\sqrt{2ek}}$'}
          wrong:
            - value: '"A / sqrt(2*e*x)"'
              text: $\dfrac{@{A}}{\sqrt{2ek}}$
              why: That uses $x$ as the width. The base runs from $-x$ to $x$.
            - value: '"2*A / (e*sqrt(x))"'
              text: $\dfrac{@{2 * A}}{e\sqrt{k}}$
              why: That differentiates $-kx^2$ as $-kx$, which moves the critical point to $kx^2 = 1$.
            - value: '"2*A / sqrt(2*x)"'
              text: $\dfrac{@{2 * A}}{\sqrt{2k}}$
              why: That multiplies the best width by the curve's peak height @{A}. The corners sit lower than that.
        verify: 'S(t) = 2*t*A*exp(-3*t^2); near(at(answer, 3), S(argmax(S, 0, 3)), 1e-5)'
        steps:
          - title: Write the area in terms of one corner
            text: |
              The curve is symmetric, so a corner at $x > 0$ gives a width of $2x$.
              $$S(x) = @{2 * A}xe^{-kx^2}$$
          - title: Find the critical point
            text: |
              Treat $k$ as a constant in the product rule.
              $$S'(x) = @{2 * A}e^{-kx^2}(1 - 2kx^2)$$
              This changes from positive to negative only at $x = 1/\sqrt{2k}$, so the maximum is there.
          - title: Evaluate the area there
            text: |
              At that point $kx^2 = \tfrac12$, whatever $k$ is.
              $$S = \frac{@{2 * A}}{\sqrt{2k}}\,e^{-1/2} = \frac{@{2 * A}}{\sqrt{2ek}}$$
        takeaway: The critical point equation often gives the very combination, here $kx^2$, that the function needs.
      - id: inflection-after-subtracting
        title: Inflection points after subtracting a square
        skill: 5
        variants:
          - {Y: [0, 1, 4, 7, 6], S: [1, 3, 3, -1], key: ac}
          - {Y: [0, 3, 4, 2, 3], S: [3, 1, -2, 1], key: a}
          - {Y: [2, 0, 1, 4, 5], S: [-2, 1, 3, 1], key: bc}
        prompt: |
          The graph of $f'$ is made of line segments joining the marked points. Let $g(x) = f(x) - x^2$. What are all values of $x$ in $(0, 4)$ at which the graph of $g$ has a point of inflection?
        figures:
          - alt: The graph of f′ joins (0, @{Y[1]}), (1, @{Y[2]}), (2, @{Y[3]}), (3, @{Y[4]}) and (4, @{Y[5]}) with segments.
            plot: |
              x 0..4 "x" step=1
              y 0..8 "f′(x)" step=1
              axes height=200
              line 0,@{Y[1]} 1,@{Y[2]} 2,@{Y[3]} 3,@{Y[4]} 4,@{Y[5]}
              point 0,@{Y[1]}
              point 1,@{Y[2]}
              point 2,@{Y[3]}
              point 3,@{Y[4]}
              point 4,@{Y[5]}
        choice:
          pick: key
          options:
            - id: a
              text: 1 only
              why: The slope of $f'$ passes across 2 at $x = 3$, so that point must be included.
            - id: c
              text: 3 only
              why: That misses an earlier corner, where $f'$ keeps rising but its slope passes across 2.
            - id: ac
              text: 1 and 3
              why: At one of these corners the slope of $f'$ changes sign but stays below 2, so $g''$ stays negative.
            - id: bc
              text: 2 and 3
              why: At $x = 2$ the slopes of $f'$ on the two sides are both above 2 or both below it, so $g''$ keeps its sign.
        verify: 'G(j) = Y[j + 1] - 2*j; turn(j) = (G(j) - G(j - 1)) * (G(j + 1) - G(j)) < 0; answer == concat(turn(1) ? "a" : "", turn(2) ? "b" : "", turn(3) ? "c" : "")'
        steps:
          - title: Find the second derivative of g
            text: |
              Since $g'(x) = f'(x) - 2x$,
              $$g''(x) = f''(x) - 2$$
              So what matters is whether the graph's slope is above or below 2, not whether it is positive.
          - title: Read the slope on each unit interval
            text: |
              From left to right, $f''$ equals $@{S}$. Subtracting 2 gives these values of $g''$:
              $$@{S - 2}$$
          - title: Look for changes of sign
            text: |
              The concavity of $g$ switches only where neighboring values have opposite signs. That happens at $x = @{key == "bc" ? 2 : 1}$@{key == "a" ? " and nowhere else" : " and again at 3"}.
        takeaway: Subtracting a quadratic changes the slope that the graph of $f'$ must cross to give an inflection point.
      - id: minima-of-even-composite
        title: Extrema of a function of a square
        skill: 5
        kind: chain
        variants:
          - {p: 1, q: 2}
          - {p: 2, q: 3}
          - {p: 1, q: 3}
        prompt: |
          The graph of $f'$ is the parabola shown, with zeros at @{p^2} and @{q^2}. If $g(x) = f(x^2)$, what are all values of $x$ at which $g$ has a relative minimum?
        figures:
          - alt: The graph of f′ is a parabola opening upward. It is negative between @{p^2} and @{q^2}, and positive elsewhere.
            plot: |
              x -1..@{q^2 + 2} "x" step=1
              y -2..4 "f′(x)" bare
              fn 6*(x - @{p^2})*(x - @{q^2})/@{(q^2 - p^2)^2}
              point @{p^2},0
              point @{q^2},0
        choice:
          show: '$@{it}$'
          right: {value: '[-q, 0, q]'}
          wrong:
            - value: '[-q, q]'
              why: That misses the critical point at 0, which comes from the inner derivative $2x$.
            - value: '[-p, q]'
              why: That tracks the sign of $f'(x^2)$ alone. The factor $2x$ reverses it for negative $x$.
            - value: '[-p, 0, p]'
              why: At $x = \pm @{p}$ the derivative $g'$ changes from positive to negative, so those two are maxima.
        verify: 'g(t) = t^6/3 - (p^2 + q^2)*t^4/2 + p^2*q^2*t^2; low(t) = g(t) < g(t - 0.01) and g(t) < g(t + 0.01); count(filter(answer, low)) == count(answer) and count(answer) == countOf(low, -5, 5)'
        steps:
          - title: Find every critical point of g
            text: |
              By the chain rule,
              $$g'(x) = 2x\,f'(x^2)$$
              This is zero at $x = 0$, and where $x^2$ is @{p^2} or @{q^2}, which gives $x = \pm @{p}$ and $x = \pm @{q}$.
          - title: Track the sign for positive x
            text: |
              Here $2x > 0$, so $g'$ has the sign of $f'(x^2)$. It is positive on $(0, @{p})$, negative on $(@{p}, @{q})$ and positive beyond. So $g$ has a maximum at @{p} and a minimum at @{q}.
          - title: Use symmetry for the rest
            text: |
              Since $g(-x) = g(x)$, there is another minimum at $-@{q}$. And $g$ rises as $x$ leaves 0 in either direction, so 0 gives a minimum as well.
        takeaway: A composite has critical points where the inner derivative is zero, as well as where the outer one is.
      - id: when-endpoint-wins
        title: When an endpoint gives the maximum
        skill: 6
        kind: chain
        variants:
          - {b: 4}
          - {b: 6}
          - {b: 10}
        prompt: |
          Let $f(x) = x^3 - 3kx$, where $k$ is a positive constant. What is the greatest value of $k$ for which $f(@{b})$ is the absolute maximum of $f$ on $[-@{b}, @{b}]$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: b^2 / 4}
          wrong:
            - value: b^2
              why: That only keeps $f$ from falling as it reaches $x = @{b}$. A rising endpoint can still be lower than an earlier peak.
            - value: b^2 / 3
              why: That compares the two endpoints with each other and overlooks the relative maximum between them.
            - value: b / 2
              why: That is $\sqrt{k}$, the distance from 0 to each critical point.
        verify: 'f(t) = t^3 - 3*answer*t; near(f(argmax(f, -b, 0)), f(b), 1e-5)'
        steps:
          - title: Find the endpoint's rival
            text: |
              Write $k = c^2$ with $c > 0$. Then $f'(x) = 3(x^2 - c^2)$ changes from positive to negative at $x = -c$, and the peak there has height
              $$f(-c) = -c^3 + 3c^3 = 2c^3$$
              The graph rises from the left endpoint to this peak, so that endpoint is lower.
          - title: See how the parameter affects each candidate
            text: |
              The right endpoint has height $f(@{b}) = @{b^3} - @{3 * b}c^2$. As $c$ grows, this falls while the peak rises. So the endpoint wins until the two are level.
          - title: Solve for the tie
            text: |
              Set the heights equal and factor.
              $$\begin{aligned} 2c^3 + @{3 * b}c^2 - @{b^3} &= 0 \\ (2c - @{b})(c + @{b})^2 &= 0 \end{aligned}$$
              So $c = @{b / 2}$, which does put the peak inside the interval, and $k = @{b^2 / 4}$.
        takeaway: A parameter can move the absolute maximum from an endpoint to a critical point, and the switch comes when their values tie.
      - id: reversed-composite-shape
        title: The shape of a reversed composite
        skill: 5
        kind: chain
        variants:
          - {c: 8}
          - {c: 10}
          - {c: 14}
        let:
          h: c / 2
        prompt: |
          The graph of $f'$ on $[0, 8]$ is shown, and $g(x) = f(@{c} - 2x)$. On which interval is the graph of $g$ both increasing and concave down?
        figures:
          - alt: The graph of f′ rises from (0, 0) to a peak at (2, 3), falls through (4, 0) to a low point at (6, −3), and rises to (8, 0).
            plot: |
              x 0..8 "x" step=1
              y -4..4 "f′(x)" step=2
              fn 3*sin(pi*x/4)
        choice:
          show: '$@{it[1]} < x < @{it[2]}$'
          right: {value: '[h - 3, h - 2]'}
          wrong:
            - value: '[h - 2, h - 1]'
              why: There $f'(@{c} - 2x)$ is positive, so the inner derivative $-2$ makes $g$ decrease.
            - value: '[h - 4, h - 3]'
              why: That reverses the concavity too. The factor $-2$ appears twice in $g''$, so its sign cancels.
            - value: '[h - 1, h]'
              why: There the graph of $f'$ is positive and rising, so $g$ is decreasing and concave up.
        verify: 'g(t) = -cos(pi*(c - 2*t)/4); slope(g, mean(answer)) > 0 and slope(g, mean(answer), 2) < 0'
        steps:
          - title: Differentiate g twice
            text: |
              Let $u = @{c} - 2x$. Each differentiation brings a factor of $-2$.
              $$\begin{aligned} g'(x) &= -2f'(u) \\ g''(x) &= 4f''(u) \end{aligned}$$
          - title: Translate the conditions to the graph
            text: |
              For $g' > 0$ we need $f'(u) < 0$, and for $g'' < 0$ we need $f''(u) < 0$. The graph is below the axis and falling for $4 < u < 6$.
          - title: Convert back to x
            text: |
              Dividing by $-2$ reverses the inequalities.
              $$\begin{gathered} 4 < @{c} - 2x < 6 \\ @{4 - c} < -2x < @{6 - c} \\ @{h - 3} < x < @{h - 2} \end{gathered}$$
        takeaway: Reflecting a graph left to right swaps increasing with decreasing but keeps its concavity.
