skills:
  - Find transforms by linearity and shifting
  - Invert a transform with partial fractions or a completed square
  - Solve an initial value problem by transforming it
  - Handle delayed and piecewise inputs with unit steps
  - Find the response to an impulse
  - Use convolution to invert a product
lessons:
  - id: there-and-back
    title: Transforms and Their Inverses
    cards:
      - title: A short table goes a long way
        text: |
          The **Laplace transform** turns a function of $t$ into a function of $s$, for all large enough $s$.
          $$F(s) = \int_0^\infty e^{-st}f(t)\,dt$$

          | $f(t)$ | $F(s)$ |
          |---|---|
          | $t^n$ | $n!/s^{n+1}$ |
          | $e^{at}$ | $1/(s - a)$ |
          | $\cos bt$ | $s/(s^2 + b^2)$ |
          | $\sin bt$ | $b/(s^2 + b^2)$ |

          Sums and constant multiples carry over, so $3 + 2t$ becomes $3/s + 2/s^2$. Products do not, so expand them first or use an identity.
      - title: An exponential shifts the transform
        text: |
          Multiplying $f$ by $e^{at}$ replaces **every** $s$ in its transform by $s - a$. So $te^{4t}$ has the transform $1/(s - 4)^2$.

          To go backward from a quadratic with no real roots, complete the square, and write the numerator in terms of the same shifted variable. For example,
          $$\frac{s}{s^2 - 2s + 2} = \frac{(s - 1) + 1}{(s - 1)^2 + 1}$$
          This is the transform of $e^t(\cos t + \sin t)$.
      - title: Split into table entries
        text: |
          **Partial fractions** give one term for each factor of the denominator. A squared factor needs two terms, one for each power.

          To find the coefficient over a factor's highest power, cover that factor and evaluate the rest at its root. In $6/(s(s + 3))$, covering $s$ gives $6/3 = 2$, and covering $s + 3$ gives $-2$.
          $$\frac{6}{s(s + 3)} = \frac{2}{s} - \frac{2}{s + 3}$$
          So the inverse transform is $2 - 2e^{-3t}$.
    problems:
      - id: four-shifted-transforms
        title: Four functions with exponential factors
        skill: 1
        variants:
          - {a: 3}
          - {a: 5}
        prompt: |
          Match each function to its Laplace transform.
        match:
          - left: $t^2e^{-@{a}t}$
            right: $\dfrac{2}{(s + @{a})^3}$
            why: The transform of $t^2$ is $2/s^3$, and the exponential shifts it.
          - left: $2te^{-@{a}t}$
            right: $\dfrac{2}{(s + @{a})^2}$
            why: The transform of $2t$ is $2/s^2$, and the exponential shifts it.
          - left: $e^{-@{a}t}\sin 2t$
            right: $\dfrac{2}{(s + @{a})^2 + 4}$
            why: A decaying factor replaces $s$ by $s + @{a}$.
          - left: $e^{@{a}t}\sin 2t$
            right: $\dfrac{2}{(s - @{a})^2 + 4}$
            why: A growing factor replaces $s$ by $s - @{a}$.
        steps:
          - title: Transform each function without its exponential
            text: |
              The functions $t^2$, $2t$ and $\sin 2t$ become
              $$\frac{2}{s^3}, \quad \frac{2}{s^2}, \quad \frac{2}{s^2 + 4}$$
          - title: See what an exponential does inside the integral
            text: |
              It merges with the exponential that is already there.
              $$e^{-st}e^{-@{a}t} = e^{-(s + @{a})t}$$
          - title: Shift each transform
            text: |
              The three decaying functions have $s + @{a}$ in place of $s$. The growing one has $s - @{a}$.
        takeaway: The shift in $s$ has the opposite sign to the exponent in $t$.
      - id: transform-of-squared-sine
        title: The transform of a square
        skill: 1
        kind: chain
        variants:
          - {b: 2}
          - {b: 3}
          - {b: 5}
        prompt: |
          What is the Laplace transform of $\sin^2(@{b}t)$?
        choice:
          right: {value: '"2*b^2/(x*(x^2 + 4*b^2))"', text: '$\dfrac{@{2 * b^2}}{s(s^2 + @{4 * b^2})}$'}
          wrong:
            - value: '"b^2/(x^2 + b^2)^2"'
              text: $\dfrac{@{b^2}}{(s^2 + @{b^2})^2}$
              why: That squares the transform of the sine. Transforms do not preserve products.
            - value: '"(x^2 + 2*b^2)/(x*(x^2 + 4*b^2))"'
              text: $\dfrac{s^2 + @{2 * b^2}}{s(s^2 + @{4 * b^2})}$
              why: That adds the cosine in the identity, which gives the transform of $\cos^2(@{b}t)$.
            - value: '"4*b^2/(x*(x^2 + 4*b^2))"'
              text: $\dfrac{@{4 * b^2}}{s(s^2 + @{4 * b^2})}$
              why: That leaves the factor $\tfrac12$ out of the identity.
        verify: 'near(at(answer, 3), integrate(f(t) = exp(-3*t)*sin(b*t)^2, 0, 8), 1e-5)'
        steps:
          - title: Turn the product into a sum
            text: |
              The table has no squares, but a double angle removes this one.
              $$\sin^2(@{b}t) = \tfrac12(1 - \cos @{2 * b}t)$$
          - title: Transform each term
            text: |
              The cosine now has the frequency @{2 * b}.
              $$\frac12\left(\frac{1}{s} - \frac{s}{s^2 + @{4 * b^2}}\right)$$
          - title: Combine the fractions
            text: |
              Over a common denominator, the terms in $s^2$ cancel and leave half of @{4 * b^2}.
              $$\frac{@{2 * b^2}}{s(s^2 + @{4 * b^2})}$$
        takeaway: Rewrite a product of waves as a sum before transforming it.
      - id: invert-two-factors
        title: Inverting a quotient that factors
        skill: 2
        variants:
          - {p: 2, q: -3, A: 3, B: 2}
          - {p: 4, q: -2, A: 1, B: 3}
          - {p: 3, q: -4, A: 5, B: -2}
        let:
          N: '[A + B, -A*q - B*p]'
        prompt: |
          Which function has this Laplace transform?
          $$\frac{@{poly(N, "s")}}{@{poly([1, -p - q, p * q], "s")}}$$
        choice:
          show: '$@{coef(it[1])}e^{@{it[2]}t} @{it[3] < 0 ? "-" : "+"} @{coef(abs(it[3]))}e^{@{it[4]}t}$'
          right: {value: '[A, p, B, q]'}
          wrong:
            - value: '[A, -p, B, -q]'
              why: That inverts $1/(s - a)$ as $e^{-at}$. The exponent is the root itself.
            - value: '[A, p, -B, q]'
              why: That divides by @{p - q} at both roots. At $s = @{q}$, the other factor is negative.
            - value: '[B, p, A, q]'
              why: That puts each coefficient over the factor that was left uncovered.
        verify: 'near(integrate(f(t) = answer[1]*exp((answer[2] - 7)*t) + answer[3]*exp((answer[4] - 7)*t), 0, Infinity), (7*(A + B) - A*q - B*p)/(49 - 7*(p + q) + p*q), 1e-5)'
        steps:
          - title: Factor the denominator
            text: |
              Its roots are $@{p}$ and $@{q}$, so the quotient splits as
              $$\frac{A}{s - @{p}} + \frac{B}{s + @{-q}}$$
          - title: Find each coefficient at its own root
            text: |
              Cover one factor, and evaluate the numerator over the other.
              $$A = \frac{@{A * (p - q)}}{@{p - q}} = @{A}, \quad B = \frac{@{B * (q - p)}}{@{q - p}} = @{B}$$
          - title: Invert term by term
            text: |
              Each root becomes an exponent.
              $$@{coef(A)}e^{@{p}t} @{signed(B)}e^{@{q}t}$$
        takeaway: The roots of a transform's denominator are the exponents of the function.
      - id: invert-completed-square
        title: Inverting a quotient that does not factor
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, A: 3, c: 18}
          - {a: 3, b: 2, A: 4, c: 2}
          - {a: 4, b: 2, A: 3, c: 20}
        let:
          B: (c - a * A) / b
        prompt: |
          The inverse Laplace transform of this function is $e^{-@{a}t}g(t)$. What is $g(t)$?
          $$\frac{@{A}s + @{c}}{s^2 + @{2 * a}s + @{a^2 + b^2}}$$
        choice:
          show: '$@{A}\cos @{b}t @{term(it, "\sin")} @{b}t$'
          right: {value: B}
          wrong:
            - value: c / b
              why: That shifts the denominator but leaves the $s$ in the numerator unshifted.
            - value: b * B
              why: That forgets that the transform of $\sin @{b}t$ already has @{b} on top.
            - value: (c + a * A) / b
              why: That adds @{a * A} to the constant, where writing $@{A}(s + @{a})$ means taking it away.
        verify: 'near(integrate(f(t) = exp(-(a + 1)*t)*(A*cos(b*t) + answer*sin(b*t)), 0, 9), (A + c)/(1 + 2*a + a^2 + b^2), 1e-5)'
        steps:
          - title: Complete the square underneath
            text: |
              The denominator is $(s + @{a})^2 + @{b^2}$, which belongs to a decaying wave of frequency @{b}.
          - title: Write the numerator in the same shifted variable
            text: |
              The shift must apply to every $s$.
              $$@{A}s + @{c} = @{A}(s + @{a}) @{signed(b * B)}$$
          - title: Read off the cosine and the sine
            text: |
              The multiple of $s + @{a}$ gives $@{A}\cos @{b}t$. Each unit of $\sin @{b}t$ puts @{b} on top, so the sine's coefficient is $@{b * B}/@{b} = @{B}$.
        takeaway: After completing the square, shift the numerator to match before using the table.
      - id: invert-squared-factor
        title: Inverting with a squared factor
        skill: 2
        kind: chain
        variants:
          - {a: 2, C: 3}
          - {a: 3, C: 2}
          - {a: 2, C: 7}
        let:
          K: C * a^2
          Y: C * (1 - (1 + a) * exp(-a))
        prompt: |
          A continuous function $f(t)$ has this Laplace transform. Find $f(1)$.
          $$\frac{@{K}}{s(s + @{a})^2}$$
        number:
          answer: Y
          decimals: 3
          slips:
            - value: C * (1 - a * exp(-a))
              why: That leaves out the fraction over the first power of $s + @{a}$.
            - value: C * (1 - (1 - a) * exp(-a))
              why: That evaluates the uncovered factor $s$ at @{a}. The root is $-@{a}$.
        verify: 'near(answer, ode(f(t, y) = [y[2], C*a^2 - 2*a*y[2] - a^2*y[1]], 0, [0, 0], 1)[1], 1e-5)'
        steps:
          - title: Write a fraction for each power of each factor
            text: |
              The squared factor needs two of them.
              $$\frac{A}{s} + \frac{B}{s + @{a}} + \frac{C}{(s + @{a})^2}$$
          - title: Find the coefficients
            text: |
              Covering factors gives $A = @{K}/@{a^2} = @{C}$ and $C = -@{K}/@{a} = @{-C * a}$. Over a common denominator, the numerator has no term in $s^2$, so $A + B = 0$.
          - title: Invert each fraction
            text: |
              The squared factor is a shifted $1/s^2$, which brings a factor of $t$.
              $$f = @{C} - (@{C} + @{C * a}t)e^{-@{a}t}$$
              So $f(1) = @{C} - @{C + C * a}e^{-@{a}} \approx @{fix(Y, 3)}$.
        takeaway: Covering a squared factor finds only its top coefficient, so the lower one needs another equation.
  - id: initial-values-and-steps
    title: Initial Values and Switches
    cards:
      - title: Derivatives become algebra
        text: |
          If $y$ has the transform $Y$, then integrating by parts shows that $y'$ has the transform $sY - y(0)$. Applying this twice, $y''$ has the transform
          $$s^2Y - s\,y(0) - y'(0)$$
          So transform the equation, solve for $Y$, and invert. The initial conditions are built in from the start.

          For $y' + y = 3$ with $y(0) = 5$, we get $sY - 5 + Y = 3/s$. Then $Y = 3/s + 2/(s + 1)$, so $y = 3 + 2e^{-t}$.
      - title: A step switches a function on
        text: |
          The **unit step** $u(t - c)$ is 0 before $t = c$, and 1 from then on. A copy of $f$ that starts $c$ late is $u(t - c)f(t - c)$, and its transform is
          $$e^{-cs}F(s)$$
          For a piecewise function, add a step at each break, times the new formula minus the old. Write that difference in terms of $t - c$ before transforming.

          Going backward, $e^{-2s}/s^2$ is the ramp $t$ delayed by 2. It is zero until $t = 2$, and $t - 2$ afterward.
        figures:
          - alt: A graph stays at zero until t = 2, then rises with slope 1, parallel to a dashed ramp from the origin.
            plot: |
              x 0..5 "t" step=1
              y 0..3 "f" step=1
              axes height=110
              line 0,0 3,3 dashed gray
              line 0,0 2,0 5,3 blue thick
    problems:
      - id: numerator-from-initial-data
        title: Where the initial conditions go
        skill: 3
        variants:
          - {b: 3, c: 7, p: 2, v: 5}
          - {b: 4, c: 9, p: 3, v: -2}
          - {b: 2, c: 6, p: 4, v: 3}
        prompt: |
          The solution of $y'' + @{b}y' + @{c}y = 0$ with $y(0) = @{p}$ and $y'(0) = @{v}$ has this Laplace transform. What is $N(s)$?
          $$Y = \frac{N(s)}{s^2 + @{b}s + @{c}}$$
        choice:
          show: '$@{poly(it, "s")}$'
          right: {value: '[p, v + b*p]'}
          wrong:
            - value: '[p, v]'
              why: That transforms $y'$ as $sY$, without subtracting $y(0)$.
            - value: '[v, p + b*p]'
              why: That multiplies $y'(0)$ by $s$. It is $y(0)$ that carries the factor $s$.
            - value: '[p, v + p]'
              why: That multiplies $sY$ by @{b}, but not the initial value that goes with it.
        verify: 'near((3*answer[1] + answer[2])/(9 + 3*b + c), ode(f(t, y) = [y[2], -b*y[2] - c*y[1], exp(-3*t)*y[1]], 0, [p, v, 0], 5)[3], 1e-5)'
        steps:
          - title: Transform the two derivatives
            text: |
              Each brings its own initial data.
              $$\begin{aligned} y' &\to sY - @{p} \\ y'' &\to s^2Y - @{p}s @{signed(-v)} \end{aligned}$$
          - title: Gather the terms that do not contain the transform
            text: |
              The whole transform of $y'$ is multiplied by @{b}, so these terms are
              $$-@{p}s @{signed(-v)} - @{b * p}$$
          - title: Move them to the other side
            text: |
              What multiplies $Y$ is the characteristic polynomial.
              $$(s^2 + @{b}s + @{c})Y = @{poly([p, v + b * p], "s")}$$
        takeaway: The initial value enters once through each derivative in the equation.
      - id: value-of-delayed-terms
        title: Reading delays from a transform
        skill: 4
        variants:
          - {A: 6, c: 1, T: 3, d: 5}
          - {A: 4, c: 2, T: 5, d: 6}
          - {A: 10, c: 3, T: 5, d: 8}
        prompt: |
          A continuous function $f(t)$ has this Laplace transform. Find $f(@{T})$.
          $$\frac{@{A}e^{@{coef(-c, "s")}}}{s^3} + \frac{3e^{-@{d}s}}{s^2}$$
        number:
          answer: A * (T - c)^2 / 2
          slips:
            - value: A * (T - c)^2 / 2 + 3 * (T - d)
              why: That includes the ramp, which does not switch on until $t = @{d}$.
            - value: A * T^2 / 2
              why: That switches the parabola on without delaying it.
            - value: A * (T - c)^2
              why: That inverts $1/s^3$ as $t^2$, without dividing by $2!$.
        verify: 'near(answer, sumOf(f(j) = ((j - 0.5)/10 > c ? A*(T - (j - 0.5)/10) : 0) + ((j - 0.5)/10 > d ? 3 : 0), 1, 10*T)/10)'
        steps:
          - title: Invert each term without its exponential
            text: |
              Since $t^2$ has the transform $2/s^3$, the two quotients come from $@{A / 2}t^2$ and $3t$.
          - title: Apply the delays
            text: |
              Each exponential both shifts its function and keeps it off until then.
              $$\begin{aligned} f &= @{A / 2}(t - @{c})^2u(t - @{c}) \\ &\quad + 3(t - @{d})u(t - @{d}) \end{aligned}$$
          - title: Keep only what has switched on
            text: |
              At $t = @{T}$, the ramp is still off.
              $$f(@{T}) = @{A / 2}(@{T} - @{c})^2 = @{A * (T - c)^2 / 2}$$
        takeaway: A delayed term contributes nothing before its time, and afterward runs on its own clock.
      - id: ramp-cut-off
        title: A ramp that drops to zero
        skill: 4
        kind: chain
        variants:
          - {c: 2}
          - {c: 3}
          - {c: 4}
        prompt: |
          An input equals $t$ until $t = @{c}$, and is zero from then on. What is its Laplace transform?
        figures:
          - alt: The graph rises with slope 1 to the height @{c}, then drops to zero and stays there.
            plot: |
              x 0..@{c + 3} "t" step=1
              y 0..@{c + 1} "f" step=1
              axes height=110 nogrid
              line 0,0 @{c},@{c} blue thick
              line @{c},@{c} @{c},0 dashed gray
              line @{c},0 @{c + 3},0 blue thick
              point @{c},@{c} open blue
              point @{c},0 blue
        choice:
          right: {value: '[1, c]', text: '$\dfrac{1 - (1 + @{c}s)e^{-@{c}s}}{s^2}$'}
          wrong:
            - value: '[1, 0]'
              text: $\dfrac{1 - e^{-@{c}s}}{s^2}$
              why: That removes only the slope, so the input would stay level at @{c}.
            - value: '[0, c]'
              text: $\dfrac{1 - @{c}se^{-@{c}s}}{s^2}$
              why: That removes only the height, so the input would drop to zero and climb again.
            - value: '[1, -c]'
              text: $\dfrac{1 - (1 - @{c}s)e^{-@{c}s}}{s^2}$
              why: That writes $t$ as $(t - @{c}) - @{c}$, which makes the input jump up instead of down.
        verify: 'near(1 - sum(answer)*exp(-c), integrate(f(t) = t*exp(-t), 0, c))'
        steps:
          - title: Write the input with a unit step
            text: |
              At the break, the whole ramp is taken away.
              $$f = t - t\,u(t - @{c})$$
          - title: Express the switched part in delayed time
            text: |
              The delay rule needs a function of $t - @{c}$. Since $t = (t - @{c}) + @{c}$, the part removed is a delayed copy of $t + @{c}$.
          - title: Transform both parts
            text: |
              The bracket holds the lost slope and the lost height.
              $$\frac{1}{s^2} - e^{-@{c}s}\left[\frac{1}{s^2} + \frac{@{c}}{s}\right]$$
              Over the denominator $s^2$, the bracket contributes $1 + @{c}s$.
        takeaway: Before using the delay rule, rewrite whatever multiplies the step in terms of $t - c$.
      - id: decaying-push
        title: An oscillator given a fading push
        skill: 3
        kind: chain
        variants:
          - {a: 4, w: 2, A: 3, v: 2}
          - {a: 3, w: 3, A: 2, v: 6}
          - {a: 2, w: 4, A: 4, v: 12}
        let:
          F: A * (a^2 + w^2)
          S: (v + a * A) / w
          Y: S + A * exp(-a * pi / (2 * w))
        prompt: |
          Use Laplace transforms to find $y(\pi/@{2 * w})$, given that $y(0) = 0$, $y'(0) = @{v}$ and
          $$y'' + @{w^2}y = @{F}e^{-@{a}t}$$
        number:
          answer: Y
          decimals: 2
          slips:
            - value: Y - v / w
              why: That transforms $y''$ as $s^2Y$, leaving out the starting velocity.
            - value: Y + (w - 1) * S
              why: That inverts $1/(s^2 + @{w^2})$ as $\sin @{w}t$, without dividing by @{w}.
        verify: 'near(answer, ode(f(t, y) = [y[2], A*(a^2 + w^2)*exp(-a*t) - w^2*y[1]], 0, [0, v], pi/(2*w))[1], 1e-5)'
        steps:
          - title: Transform the equation
            text: |
              The second derivative brings $-y'(0)$, which moves to the right side.
              $$(s^2 + @{w^2})Y = @{v} + \frac{@{F}}{s + @{a}}$$
          - title: Set up partial fractions
            text: |
              The quadratic factor needs a linear numerator.
              $$Y = \frac{A}{s + @{a}} + \frac{Bs + C}{s^2 + @{w^2}}$$
              Over the common denominator, the top must be $@{v}s + @{v * a + F}$.
          - title: Find the three constants
            text: |
              Putting $s = -@{a}$ gives $A = @{F}/@{a^2 + w^2} = @{A}$. The terms in $s^2$ give $B = -@{A}$. Those in $s$ give $@{a}B + C = @{v}$, so $C = @{w * S}$.
          - title: Invert and evaluate
            text: |
              The sine's coefficient is $C/@{w}$.
              $$y = @{A}e^{-@{a}t} - @{A}\cos @{w}t + @{S}\sin @{w}t$$
              At the given time, the cosine is 0 and the sine is 1.
              $$@{A}e^{-@{a}\pi/@{2 * w}} + @{S} \approx @{fix(Y, 2)}$$
        takeaway: One partial fraction expansion delivers the forced and free parts together, already fitted to the start.
      - id: swing-after-pulse
        title: The swing left by a pulse
        skill: 3
        kind: chain
        variants:
          - {w: 2, K: 3, c: 2}
          - {w: 3, K: 2, c: 3}
          - {w: 4, K: 5, c: 2}
        let:
          R: 2 * K * abs(sin(w * c / 2))
        prompt: |
          An oscillator starts from rest at $y = 0$, and $u$ is the unit step. Find the amplitude of its motion for $t > @{c}$.
          $$y'' + @{w^2}y = @{K * w^2}\,[1 - u(t - @{c})]$$
        number:
          answer: R
          decimals: 2
          slips:
            - value: K
              why: That is the amplitude while the force is on. Switching it off starts a second wave.
            - value: K * (1 - cos(w * c))
              why: That is the displacement when the force stops, but the mass is moving then too.
        verify: 'E = ode(f(t, y) = [y[2], w^2*(K - y[1])], 0, [0, 0], c); near(answer, hypot(E[1], E[2]/w), 1e-5)'
        steps:
          - title: Transform, keeping the delay as a factor
            text: |
              The input becomes $@{K * w^2}(1 - e^{-@{c}s})/s$. So $Y = (1 - e^{-@{c}s})G$, where
              $$G = \frac{@{K * w^2}}{s(s^2 + @{w^2})} = \frac{@{K}}{s} - \frac{@{K}s}{s^2 + @{w^2}}$$
          - title: Subtract a delayed copy of the step response
            text: |
              The inverse of $G$ is $@{K} - @{K}\cos @{w}t$. Once both copies are on, their constants cancel.
              $$y = @{K}\cos(@{w}t - @{w * c}) - @{K}\cos @{w}t$$
          - title: Combine the two waves
            text: |
              A difference of cosines is twice a product of sines, one of which is constant here.
              $$y = @{2 * K}\sin(@{w * c / 2})\sin(@{w}t - @{w * c / 2})$$
              With the angle in radians, the amplitude is $@{2 * K}\,|\sin(@{w * c / 2})| \approx @{fix(R, 2)}$.
        takeaway: The response to a pulse is a step response minus a delayed copy of it.
  - id: impulses-and-convolution
    title: Impulses and Convolution
    cards:
      - title: A kick changes the velocity
        text: |
          The **impulse** $\delta(t - c)$ models a very brief push, with a total area of 1, at the time $c$. Its transform is $e^{-cs}$.

          In $my'' + by' + ky = J\delta(t - c)$, the position stays continuous while the velocity jumps by $J/m$.

          From rest, $y'' + y = 3\delta(t - 2)$ gives
          $$Y = \frac{3e^{-2s}}{s^2 + 1}$$
          So $y$ is zero until $t = 2$, and equals $3\sin(t - 2)$ afterward. Any motion that was already under way simply adds to this.
      - title: A product of transforms is a convolution
        text: |
          The inverse of $F(s)G(s)$ is not $f(t)g(t)$, but the **convolution**
          $$(f * g)(t) = \int_0^t f(v)\,g(t - v)\,dv$$
          The two functions may trade places. For example, $1/(s(s - 1))$ is the transform of
          $$\int_0^t e^v \cdot 1\,dv = e^t - 1$$
          The rule works in both directions. If an equation contains an integral of this shape, transforming it turns the integral into a product.
    problems:
      - id: after-a-hammer-blow
        title: The motion after a blow
        skill: 5
        variants:
          - {m: 2, a: 1, B: 3, c: 3, d: 2}
          - {m: 3, a: 2, B: 4, c: 2, d: 0.5}
          - {m: 4, a: 3, B: 5, c: 4, d: 0.5}
        let:
          Y: B * d * exp(-a * d)
        prompt: |
          Find $y(@{c + d})$, given that $y(0) = y'(0) = 0$ and $\delta$ is the unit impulse.
          $$@{m}y'' + @{2 * a * m}y' + @{m * a^2}y = @{m * B}\delta(t - @{c})$$
        number:
          answer: Y
          decimals: 3
          slips:
            - value: m * Y
              why: That takes the impulse as the jump in velocity, without dividing by the mass @{m}.
            - value: B * exp(-a * d)
              why: That inverts the squared factor as a plain exponential, without the factor of elapsed time.
        verify: 'near(answer, ode(f(t, y) = [y[2], -2*a*y[2] - a^2*y[1]], c, [0, B], c + d)[1], 1e-5)'
        steps:
          - title: Transform the equation
            text: |
              The left side becomes $@{m}(s + @{a})^2Y$, and the impulse becomes a pure delay.
              $$Y = \frac{@{B}e^{-@{c}s}}{(s + @{a})^2}$$
          - title: Invert without the delay
            text: |
              A blow at time zero would give $@{B}te^{@{coef(-a, "t")}}$, which leaves zero with the velocity @{B}.
          - title: Count time from the blow
            text: |
              The elapsed time is $@{c + d} - @{c} = @{d}$.
              $$y = @{B} \times @{d}\,e^{-@{a * d}} \approx @{fix(Y, 3)}$$
        takeaway: After an impulse from rest, a system moves freely with a starting velocity of impulse over mass.
      - id: convolution-of-powers
        title: Convolving two powers
        skill: 6
        variants:
          - {m: 2, n: 3}
          - {m: 2, n: 4}
          - {m: 3, n: 4}
        let:
          P: factorial(m) * factorial(n)
          D: factorial(m + n + 1) / P
        prompt: |
          What is the convolution of $f(t) = t^@{m}$ with $g(t) = t^@{n}$?
          $$\int_0^t f(v)\,g(t - v)\,dv$$
        choice:
          show: '$\dfrac{t^{@{it[1]}}}{@{it[2]}}$'
          right: {value: '[m + n + 1, D]'}
          wrong:
            - value: '[m + n + 1, m + n + 1]'
              why: That integrates $f(v)g(v)$, without reversing one of the functions.
            - value: '[m + n + 1, D*P]'
              why: That leaves the factorials out of the transforms of the two powers.
            - value: '[m + n + 2, (m + 1)*(n + 1)]'
              why: That integrates the two factors separately and multiplies the results.
        verify: 'near(2^answer[1]/answer[2], integrate(f(v) = v^m*(2 - v)^n, 0, 2))'
        steps:
          - title: Trade the integral for a product
            text: |
              This avoids expanding $(t - v)^@{n}$. The transforms of the two powers multiply to
              $$\frac{@{factorial(m)}}{s^@{m + 1}} \cdot \frac{@{factorial(n)}}{s^@{n + 1}} = \frac{@{P}}{s^@{m + n + 2}}$$
          - title: Identify the power of t
            text: |
              It is one less than the power of $s$. The transform of $t^@{m + n + 1}$ has $@{m + n + 1}!$ on top.
          - title: Correct the constant
            text: |
              We have only @{P} on top, so the coefficient is
              $$\frac{@{P}}{@{m + n + 1}!} = \frac{1}{@{D}}$$
        takeaway: A convolution can be quicker to find by multiplying transforms than by integrating.
      - id: kick-that-stops
        title: The kick that stops an oscillator
        skill: 5
        kind: chain
        variants:
          - {m: 2, a: 1, b: 2, v: 10}
          - {m: 3, a: 1, b: 3, v: 6}
          - {m: 2, a: 2, b: 5, v: 15}
        let:
          V: v * exp(-a * pi / b)
        prompt: |
          A mass starts with $y(0) = 0$ and $y'(0) = @{v}$. It is struck at the time $c$ when it first returns to $y = 0$. For what $J$ does it stay at rest from then on?
          $$@{m}y'' + @{2 * a * m}y' + @{m * (a^2 + b^2)}y = J\delta(t - c)$$
        number:
          answer: m * V
          decimals: 2
          slips:
            - value: -m * V
              why: That pushes in the negative direction, which is the way that the mass is already moving.
            - value: V
              why: That is the jump in velocity needed. The impulse is the mass times that.
            - value: m * v
              why: That cancels the launch speed, but damping has slowed the mass by then.
        verify: 'E = ode(f(t, y) = [y[2], -2*a*y[2] - (a^2 + b^2)*y[1]], 0, [0, v], pi/b); abs(E[1]) < 1e-5 and near(-m*E[2], answer, 1e-5)'
        steps:
          - title: Find the motion before the blow
            text: |
              After dividing by the mass, the transform is $@{v}/((s + @{a})^2 + @{b^2})$.
              $$y = @{v / b}e^{@{coef(-a, "t")}}\sin @{b}t$$
          - title: Find the velocity at the first return
            text: |
              The sine first returns to zero at $c = \pi/@{b}$, where the cosine is $-1$.
              $$y'(c) = -@{v}e^{-@{coef(a, "\pi")}/@{b}} \approx @{fix(-V, 4)}$$
          - title: Cancel that velocity
            text: |
              The blow adds $J/@{m}$ to it. With no displacement and no velocity, the mass then stays put.
              $$J \approx @{m} \times @{fix(V, 4)} \approx @{fix(m * V, 2)}$$
        takeaway: An impulse changes only velocity, so it can stop an oscillator only as it passes through equilibrium.
      - id: invert-squared-quadratic
        title: Inverting a squared quadratic
        skill: 6
        kind: chain
        variants:
          - {b: 2, A: 3}
          - {b: 3, A: 2}
          - {b: 4, A: 5}
        prompt: |
          Which function has this Laplace transform?
          $$\frac{@{2 * b * A}s}{(s^2 + @{b^2})^2}$$
        choice:
          right: {value: '"A*x*sin(b*x)"', text: '$@{A}t\sin @{b}t$'}
          wrong:
            - value: '"2*A*sin(b*x)*cos(b*x)"'
              text: $@{2 * A}\sin @{b}t\cos @{b}t$
              why: That multiplies the two inverse transforms, where they must be convolved.
            - value: '"2*A*x*sin(b*x)"'
              text: $@{2 * A}t\sin @{b}t$
              why: That turns a product of waves into a sum without the factor $\tfrac12$.
            - value: '"A/b*sin(b*x)^2"'
              text: $@{frac(A, b)}\sin^2 @{b}t$
              why: That integrates both waves at $v$. One of them must be evaluated at $t - v$.
        verify: 'near(integrate(f(t) = exp(-3*t)*at(answer, t), 0, 8), 6*b*A/(9 + b^2)^2, 1e-5)'
        steps:
          - title: Split the transform into two table entries
            text: |
              Partial fractions cannot simplify it, but it is a product.
              $$@{2 * A} \cdot \frac{@{b}}{s^2 + @{b^2}} \cdot \frac{s}{s^2 + @{b^2}}$$
          - title: Convolve the two functions
            text: |
              The factors come from a sine and a cosine.
              $$@{2 * A}\int_0^t \sin @{b}v\,\cos(@{b}t - @{b}v)\,dv$$
          - title: Turn the product into a sum
            text: |
              Twice $\sin P\cos Q$ is $\sin(P + Q) + \sin(P - Q)$, so we integrate @{A} times
              $$\sin @{b}t + \sin(@{2 * b}v - @{b}t)$$
          - title: Integrate each part
            text: |
              The term $\sin @{b}t$ is constant in $v$, so it gains a factor of $t$. The other is odd about $v = t/2$, and cancels. That leaves $@{A}t\sin @{b}t$.
        takeaway: A squared quadratic in a transform signals resonance, with a factor of $t$ in the function.
      - id: equation-with-memory
        title: An equation that remembers its past
        skill: 6
        kind: chain
        variants:
          - {A: 8, w: 2}
          - {A: 18, w: 3}
          - {A: 32, w: 4}
        let:
          k: w^2 - 1
          P: A / w^2
        prompt: |
          A continuous function satisfies this equation for $t \ge 0$. Find its least value.
          $$y(t) + @{k}\int_0^t y(v)\sin(t - v)\,dv = @{A}$$
        number:
          answer: 2 * P - A
          slips:
            - value: P
              why: That is the level about which the function oscillates.
            - value: P - A
              why: That is the least value of the cosine term alone, without the constant.
        verify: 'F(t, z) = [z[2], A - (w^2 - 1)*z[1] - z[1]]; g(j) = A - (w^2 - 1)*ode(F, 0, [0, 0], j*pi/12)[1]; near(answer, min(map(1:12, g)), 1e-5)'
        steps:
          - title: Recognize the shape of the integral
            text: |
              It is the convolution of $y$ with $\sin t$, so its transform is a product.
              $$Y + \frac{@{k}Y}{s^2 + 1} = \frac{@{A}}{s}$$
          - title: Solve for the transform
            text: |
              The left side is $Y$ times $(s^2 + @{w^2})/(s^2 + 1)$.
              $$Y = \frac{@{A}(s^2 + 1)}{s(s^2 + @{w^2})}$$
          - title: Split it and invert
            text: |
              Covering $s$ gives the fraction $@{P}/s$, and what remains is $@{A - P}s/(s^2 + @{w^2})$.
              $$y = @{P} + @{A - P}\cos @{w}t$$
          - title: Find the bottom of the oscillation
            text: |
              When the cosine is $-1$, we get $y = @{P} - @{A - P} = @{2 * P - A}$.
        takeaway: An unknown function inside a convolution comes out as an ordinary factor when you transform.
