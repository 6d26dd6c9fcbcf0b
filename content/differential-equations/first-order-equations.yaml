skills:
  - Solve an initial value problem by separating variables
  - Solve a linear equation with an integrating factor
  - Test for exactness and find an implicit solution
  - Simplify a Bernoulli or homogeneous equation by substitution
  - Model cooling and mixing
  - Predict logistic growth
lessons:
  - id: separable-and-linear
    title: Separable and Linear Equations
    cards:
      - title: Give each variable its own side
        text: |
          If $y'$ is a function of $x$ times a function of $y$, move each variable to one side and integrate. Add the constant **at that moment**, before solving for $y$.

          For $y' = y^2\cos x$ with $y(0) = \tfrac12$, integrating $y^{-2}\,dy = \cos x\,dx$ gives $-1/y = \sin x + C$. The initial value makes $C = -2$, so
          $$y = \frac{1}{2 - \sin x}$$
          If solving for $y$ needs a square root, the initial value also chooses its sign. A solution ends wherever it becomes infinite.
      - title: Turn the left side into one derivative
        text: |
          Write a linear equation as $y' + p(x)y = q(x)$, with nothing multiplying $y'$. The **integrating factor** $\mu = e^{\int p\,dx}$ has $\mu' = p\mu$, so the product rule gives
          $$(\mu y)' = \mu q$$
          For $y' + 2xy = 2x$, the factor is $e^{x^2}$. Integrating gives $e^{x^2}y = e^{x^2} + C$, and so
          $$y = 1 + Ce^{-x^2}$$
          The constant is divided by $\mu$ along with everything else.
    problems:
      - id: choose-the-branch
        title: A solution given by a square root
        skill: 1
        variants:
          - {a: 1, d: 1, X: 2}
          - {a: 2, d: 3, X: 3}
          - {a: 3, d: 6, X: 4}
        let:
          R: sqrt(X^3 + d^2)
        prompt: |
          Find $y(@{X})$, given that $y(0) = @{a - d}$ and
          $$y' = \frac{3x^2}{2(y - @{a})}$$
        number:
          answer: a - R
          slips:
            - value: a + R
              why: That takes the positive root, which gives a curve that starts at @{a + d}.
            - value: -R
              why: That is $y - @{a}$, not $y$ itself.
        verify: 'near(answer, ode(f(t, y) = 3*t^2/(2*(y - a)), 0, a - d, X), 1e-5)'
        steps:
          - title: Separate and integrate
            text: |
              Multiplying across gives $2(y - @{a})\,dy = 3x^2\,dx$.
              $$(y - @{a})^2 = x^3 + C$$
          - title: Use the initial value twice
            text: |
              At the start, $y - @{a} = -@{d}$. That makes $C = @{d^2}$, and it also tells us to take the negative root.
              $$y = @{a} - \sqrt{x^3 + @{d^2}}$$
          - title: Evaluate on that branch
            text: |
              The root never reaches zero on the way, so the solution stays below @{a}.
              $$@{a} - \sqrt{@{X^3} + @{d^2}} = @{a - R}$$
        takeaway: Squaring hides a sign, so go back to the initial value to choose the root.
      - id: factor-after-dividing
        title: A linear equation with a variable coefficient
        skill: 2
        variants:
          - {A: 2, s: 6}
          - {A: 3, s: 11}
          - {A: 2, s: -4}
        prompt: |
          Find $y(2)$, given that $y(1) = @{s}$ and
          $$xy' + 2y = @{5 * A}x^3$$
        number:
          answer: 8 * A + (s - A) / 4
          slips:
            - value: 8 * A + s - A
              why: That adds the constant after dividing by the integrating factor. The constant must be divided too.
            - value: (s + 5 * A * 63 / 6) / 4
              why: That divides only the left side by $x$ before applying the integrating factor.
        verify: 'near(answer, ode(f(t, y) = 5*A*t^2 - 2*y/t, 1, s, 2), 1e-5)'
        steps:
          - title: Put the equation in standard form
            text: |
              Divide every term by $x$.
              $$y' + \frac{2}{x}\,y = @{5 * A}x^2$$
          - title: Multiply by the integrating factor
            text: |
              It is $e^{2\ln x} = x^2$, which makes the left side the derivative of a product.
              $$(x^2y)' = @{5 * A}x^4$$
          - title: Integrate and fit the constant
            text: |
              We get $x^2y = @{A}x^5 + C$. At $x = 1$, this says $@{s} = @{A} + C$, so $C = @{s - A}$.
          - title: Divide by the factor at the new point
            text: |
              At $x = 2$ the factor is 4.
              $$y = \frac{@{32 * A} @{signed(s - A)}}{4} = @{8 * A + (s - A) / 4}$$
        takeaway: Read the integrating factor only after the coefficient of the derivative is 1.
      - id: time-of-blow-up
        title: When a solution becomes infinite
        skill: 1
        kind: chain
        variants:
          - {b: 3, s: 0.1}
          - {b: 1, s: 0.05}
          - {b: 5, s: 0.02}
        let:
          N: round(1 / s)
          T: (sqrt(b^2 + 4 * N) - b) / 2
        prompt: |
          The solution of $y' = (2t + @{b})y^2$ with $y(0) = @{s}$ becomes infinite at a positive time $t$. Find that time.
        number:
          answer: T
          slips:
            - value: T + b
              why: That is the size of the negative root, where the solution ends when followed backward in time.
            - value: (sqrt(b^2 + 4 * s) - b) / 2
              why: That uses the initial value as the constant. The constant comes from its reciprocal.
        verify: 'near(integrate(f(t) = 2*t + b, 0, answer), integrate(g(y) = 1/y^2, s, Infinity), 1e-4)'
        steps:
          - title: Separate the variables and integrate
            text: |
              Dividing by $y^2$ leaves only $t$ on the right.
              $$-\frac{1}{y} = @{poly([1, b, 0], "t")} + C$$
          - title: Fit the constant and solve for the function
            text: |
              At $t = 0$, we get $C = -1/@{s} = -@{N}$.
              $$y = \frac{-1}{@{poly([1, b, -N], "t")}}$$
          - title: Find where the denominator reaches zero
            text: |
              It factors as $(t - @{T})(t + @{T + b})$. Going forward from 0, the solution ends at $t = @{T}$.
        takeaway: A nonlinear equation can blow up at a time that depends on the initial value and is invisible in the equation.
      - id: input-switched-off
        title: An input that is switched off
        skill: 2
        kind: chain
        variants:
          - {L: 8, s: 2, T: 2}
          - {L: 12, s: 3, T: 4}
          - {L: 6, s: 10, T: 2}
        let:
          Y: L + (s - L) * exp(-T / 2)
        prompt: |
          In $y' + 0.5y = q(t)$, the input is $q = @{L / 2}$ until $t = @{T}$, and $q = 0$ afterward. The solution is continuous, with $y(0) = @{s}$. Find $y(@{T + 1})$.
        number:
          answer: Y * exp(-0.5)
          decimals: 2
          slips:
            - value: L + (s - L) * exp(-(T + 1) / 2)
              why: That leaves the input on for the whole time.
            - value: Y * exp(-(T + 1) / 2)
              why: That lets the value at the switch decay for @{T + 1} units of time. Only 1 has passed since the switch.
            - value: L * exp(-0.5)
              why: That assumes the solution has already reached @{L} at the switch.
        verify: 'near(answer, ode(g(t, y) = -y/2, T, ode(f(t, y) = (L - y)/2, 0, s, T), T + 1), 1e-5)'
        steps:
          - title: Solve while the input is on
            text: |
              The integrating factor gives $(e^{t/2}y)' = @{L / 2}e^{t/2}$. Integrate, and use $y(0) = @{s}$.
              $$y = @{L} @{signed(s - L)}e^{-t/2}$$
          - title: Carry the value across the switch
            text: |
              The slope jumps at $t = @{T}$, but the solution does not.
              $$@{L} @{signed(s - L)}e^{-@{T / 2}} \approx @{fix(Y, 4)}$$
          - title: Solve with the input off
            text: |
              Now $y' = -0.5y$, so this value decays for 1 unit of time.
              $$@{fix(Y, 4)}\,e^{-0.5} \approx @{fix(Y * exp(-0.5), 2)}$$
        takeaway: With a piecewise input, the end of each piece is the initial value for the next.
      - id: only-bounded-solution
        title: The one solution that stays bounded
        skill: 2
        kind: chain
        variants:
          - {a: 2, w: 3, F: 26}
          - {a: 3, w: 4, F: 25}
          - {a: 4, w: 2, F: 30}
        let:
          D: a^2 + w^2
        prompt: |
          For exactly one value of $y(0)$, the solution of this equation stays bounded as $t \to \infty$. Find that value.
          $$y' - @{a}y = @{F}\sin(@{w}t)$$
        number:
          answer: -F * w / D
          slips:
            - value: '0'
              why: It is the constant in front of the exponential that must be zero, not the initial value.
            - value: -F * a / D
              why: That is the coefficient of the sine, which contributes nothing at $t = 0$.
        verify: 'near(answer, ode(f(t, y) = a*y + F*sin(w*t), 8, 0, 0), 1e-4)'
        steps:
          - title: Apply an integrating factor
            text: |
              The coefficient of $y$ is $-@{a}$, so the factor is $e^{-@{a}t}$.
              $$(e^{-@{a}t}y)' = @{F}e^{-@{a}t}\sin(@{w}t)$$
          - title: Integrate and solve for the function
            text: |
              Integrating by parts twice brings the integral back, and solving for it gives the divisor $@{a}^2 + @{w}^2 = @{D}$.
              $$\begin{aligned} y = Ce^{@{a}t} &- @{F * a / D}\sin(@{w}t) \\ &- @{F * w / D}\cos(@{w}t) \end{aligned}$$
          - title: Remove the term that grows
            text: |
              The sine and cosine are bounded, but any nonzero $C$ eventually takes over. With $C = 0$, the solution starts at $@{-F * w / D}$.
        takeaway: A condition on long-term behavior can fix the constant just as an initial value does.
  - id: exact-and-substitution
    title: Exact Equations and Substitutions
    cards:
      - title: Solutions as level curves
        text: |
          The equation $M\,dx + N\,dy = 0$ is **exact** if $M = F_x$ and $N = F_y$ for one function $F$. Each subscript means a derivative with the other variable held constant. The solutions are then the curves $F = C$. The test is
          $$M_y = N_x$$
          For $e^y\,dx + (xe^y + 1)\,dy = 0$, both are $e^y$. Integrating $M$ gives $F = xe^y + g(y)$, and matching $N$ gives $g' = 1$. So $xe^y + y = C$.

          An equation that fails the test may pass it after being multiplied by a suitable factor.
      - title: Bernoulli equations hide a linear one
        text: |
          A **Bernoulli** equation is linear except for a power of $y$.
          $$y' + p(x)y = q(x)y^n$$
          Divide by $y^n$ and put $v = y^{1 - n}$. Since $v' = (1 - n)y^{-n}y'$, the new equation is linear.

          For $y' + y = e^xy^2$, take $v = 1/y$. Then $-v' + v = e^x$, whose solution is $v = (C - x)e^x$. Convert any initial value to $v$, and convert back at the end.
      - title: When only the ratio matters
        text: |
          If $y'$ depends only on $y/x$, the equation is called **homogeneous**. Put $y = xv$. The product rule gives $y' = v + xv'$, and the new equation always separates.

          For $y' = y/x + e^{-y/x}$ with $x > 0$, the two copies of $v$ cancel, leaving $xv' = e^{-v}$. So $e^v = \ln x + C$, and
          $$y = x\ln(\ln x + C)$$
    problems:
      - id: implicit-exact-solution
        title: The curves that solve an equation
        skill: 3
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 2}
          - {a: 4, b: 5}
        prompt: |
          Which expression is constant along every solution of this equation?
          $$\begin{aligned} &(@{2 * a}xy + 3x^2)\,dx \\ &+ (@{a}x^2 + @{2 * b}y)\,dy = 0 \end{aligned}$$
        choice:
          show: '$@{lincomb(it, ["x^2y", "x^3", "y^2"])}$'
          right: {value: '[a, 1, b]'}
          wrong:
            - value: '[2*a, 1, b]'
              why: That integrates both parts and adds them, which counts the shared term twice.
            - value: '[a, 1, 0]'
              why: That integrates only the coefficient of $dx$, missing the term that has no $x$.
            - value: '[a, 1, 2*b]'
              why: That integrates $@{2 * b}y$ without dividing by 2.
        verify: 'Y = ode(f(t, y) = -(2*a*t*y + 3*t^2)/(a*t^2 + 2*b*y), 0, 2, 1); near(4*answer[3], dot(answer, [Y, 1, Y^2]), 1e-5)'
        steps:
          - title: Test for exactness
            text: |
              Call the coefficients $M$ and $N$. Both $M_y$ and $N_x$ equal $@{2 * a}x$, so they come from one function $F$.
          - title: Integrate one coefficient
            text: |
              With $y$ held fixed, the constant of integration may depend on $y$.
              $$F = @{a}x^2y + x^3 + g(y)$$
          - title: Match the other coefficient
            text: |
              Now $F_y = @{a}x^2 + g'$ must equal $N$. The term in $x$ is already there, so $g' = @{2 * b}y$ and $g = @{b}y^2$.
        takeaway: After integrating one coefficient, take from the other only what is still missing.
      - id: method-for-each
        title: A first move for four equations
        skill: 4
        variants:
          - {k: 2}
          - {k: 5}
        prompt: |
          Match each equation to the substitution that makes it linear or separable.
        match:
          - left: $y' + @{k}y = xy^2$
            right: $v = 1/y$
            why: This is a Bernoulli equation with $n = 2$.
          - left: $y' + @{k}y = x/y$
            right: $v = y^2$
            why: This is a Bernoulli equation with $n = -1$.
          - left: $(x + y)y' = x - @{k}y$
            right: $v = y/x$
            why: Dividing both sides by $x$ leaves only the ratio of the variables.
          - left: $y' = @{k} + \sin(x + y)$
            right: $v = x + y$
            why: The variables appear only as their sum, and $v' = 1 + y'$.
        steps:
          - title: Look for a linear left side and a power on the right
            text: |
              Two equations have the form $y' + @{k}y = xy^n$. Using $v = y^{1 - n}$ gives $1/y$ when $n = 2$, and $y^2$ when $n = -1$.
          - title: Look for terms of equal degree
            text: |
              Both $x + y$ and $x - @{k}y$ have degree 1, so with $v = y/x$ their quotient has no $x$ left.
              $$v + xv' = \frac{1 - @{k}v}{1 + v}$$
          - title: Look for one repeated combination
            text: |
              In the sine, name the sum $v = x + y$. Then $v' = @{k + 1} + \sin v$, which separates.
        takeaway: The way in which an equation fails to be linear or separable suggests the substitution.
      - id: ratio-substitution
        title: An equation in the ratio of its variables
        skill: 4
        kind: chain
        variants:
          - {k: 2, s: 3, X: 2}
          - {k: 3, s: 2, X: 4}
          - {k: 5, s: 4, X: 3}
        let:
          V: sqrt(s^2 + 2 * k * log(X))
        prompt: |
          Find $y(@{X})$, given that $y(1) = @{s}$ and
          $$y' = \frac{y^2 + @{k}x^2}{xy}$$
        number:
          answer: X * V
          decimals: 2
          slips:
            - value: V
              why: That is the ratio $y/x$, which must still be multiplied by $x$.
            - value: X * sqrt(s^2 + k * log(X))
              why: That integrates $v\,dv$ as $v^2$, without the half.
        verify: 'near(answer, ode(f(t, y) = (y^2 + k*t^2)/(t*y), 1, s, X), 1e-5)'
        steps:
          - title: Write the equation in terms of a ratio
            text: |
              Every term has degree 2, so put $y = xv$.
              $$v + xv' = v + \frac{@{k}}{v}$$
          - title: Separate what is left
            text: |
              Canceling $v$ gives $v\,dv = @{k}\,dx/x$. Integrate and double, using $v = @{s}$ at $x = 1$.
              $$v^2 = @{2 * k}\ln x + @{s^2}$$
          - title: Return to the original unknown
            text: |
              The ratio starts positive, so take the positive root and multiply by $x$.
              $$@{X}\sqrt{@{2 * k}\ln(@{X}) + @{s^2}} \approx @{fix(X * V, 2)}$$
        takeaway: Substituting $y = xv$ replaces the derivative by two terms, one of which often cancels.
      - id: bernoulli-with-cube
        title: A linear equation spoiled by a cube
        skill: 4
        kind: chain
        variants:
          - {k: 2, s: 0.5}
          - {k: 4, s: 0.25}
          - {k: 6, s: 0.2}
        let:
          S: round(1 / s^2)
          V: k / 2 + (S + k / 2) * exp(-2)
        prompt: |
          Find $y(1)$, given that $y(0) = @{s}$ and
          $$y' - y = -@{k}xy^3$$
        number:
          answer: 1 / sqrt(V)
          decimals: 3
          slips:
            - value: V
              why: That is the value of $v = y^{-2}$, not of $y$.
            - value: 1 / sqrt(k / 2 + (s + k / 2) * exp(-2))
              why: That starts $v$ at @{s}. The initial value must be converted too, to $v = @{S}$.
        verify: 'near(answer, ode(f(t, y) = y - k*t*y^3, 0, s, 1), 1e-5)'
        steps:
          - title: Choose a power of the unknown as a new variable
            text: |
              Let $v = y^{-2}$, so that $v' = -2y^{-3}y'$. Multiplying the equation by $-2y^{-3}$ makes it linear.
              $$v' + 2v = @{2 * k}x$$
          - title: Solve the linear equation
            text: |
              Its integrating factor gives $(e^{2x}v)' = @{2 * k}xe^{2x}$. Integrate by parts and divide.
              $$v = @{k}x - @{k / 2} + Ce^{-2x}$$
          - title: Convert the initial value
            text: |
              Since $v(0) = 1/@{s}^2 = @{S}$, we get $C = @{S + k / 2}$.
              $$v(1) = @{k / 2} + @{S + k / 2}e^{-2} \approx @{fix(V, 4)}$$
          - title: Convert back
            text: |
              The solution starts positive and cannot cross the solution $y = 0$.
              $$y = \frac{1}{\sqrt{@{fix(V, 4)}}} \approx @{fix(1 / sqrt(V), 3)}$$
        takeaway: A substitution changes the initial value as well as the equation.
      - id: power-that-makes-exact
        title: A factor that makes an equation exact
        skill: 3
        kind: chain
        variants:
          - {a: 6, b: 3, c: 5}
          - {a: 5, b: 2, c: 3}
          - {a: 6, b: 4, c: 7}
        let:
          n: 2 * a / b - 1
        prompt: |
          Multiplying this equation by $x^n$ makes it exact for $x > 0$. Find $n$.
          $$(@{a}y^2 + @{c}x)\,dx + @{b}xy\,dy = 0$$
        number:
          answer: n
          slips:
            - value: n + 1
              why: That is the whole power of $x$ in the new coefficient of $dy$, which already had one factor of $x$.
            - value: a / b - 1
              why: That differentiates $y^2$ without the factor 2.
        verify: 'near(integrate(f(u) = u^answer*(a + c*u), 1, 2) + integrate(g(v) = 2^answer*b*2*v, 1, 2), integrate(p(v) = b*v, 1, 2) + integrate(q(u) = u^answer*(4*a + c*u), 1, 2))'
        steps:
          - title: Multiply through with the power unknown
            text: |
              The new coefficients of $dx$ and $dy$ are
              $$\begin{aligned} M &= @{a}x^ny^2 + @{c}x^{n + 1} \\ N &= @{b}x^{n + 1}y \end{aligned}$$
          - title: Form the two cross derivatives
            text: |
              The term of $M$ that has no $y$ drops out.
              $$\begin{aligned} M_y &= @{2 * a}x^ny \\ N_x &= @{b}(n + 1)x^ny \end{aligned}$$
          - title: Make them equal
            text: |
              Both are multiples of $x^ny$, so we need $@{b}(n + 1) = @{2 * a}$. That gives $n = @{n}$.
        takeaway: Given the form of an integrating factor, the test for exactness becomes an equation for its exponent.
  - id: cooling-mixing-growth
    title: Cooling, Mixing and Limited Growth
    cards:
      - title: The temperature gap decays
        text: |
          Newton's law of cooling says that $T' = -k(T - A)$, where $A$ is the constant temperature of the surroundings. It is the **gap** that decays exponentially.
          $$T - A = (T_0 - A)e^{-kt}$$
          So equal times multiply the gap by equal factors. If a gap of 40° falls to 20° in 7 minutes, it is 10° after 14 minutes, and $40(\tfrac12)^{t/7}$ degrees after $t$ minutes.
      - title: Rate in minus rate out
        text: |
          Let $S$ be the amount of salt in a well-stirred tank. Each pipe carries salt at its flow rate times its concentration. The outflow has the tank's concentration $S/V$, and the volume $V$ changes if the flows differ.

          A tank holds 50 L. Brine with 2 g/L enters at 3 L/min, and the mixture leaves at 4 L/min. Then
          $$S' = 6 - \frac{4S}{50 - t}$$
          This is linear, so an integrating factor solves it.
      - title: Growth that runs out of room
        text: |
          The **logistic** equation has a growth rate $r$ and a carrying capacity $K$.
          $$P' = rP\left(1 - \frac{P}{K}\right)$$
          The right side is a parabola in $P$ that peaks at $K/2$. Separating variables, with partial fractions, shows that the ratio of the room left to the population decays exponentially.
          $$\frac{K - P}{P} = \frac{K - P_0}{P_0}\,e^{-rt}$$
          With $K = 100$ and $P_0 = 20$, the ratio starts at 4, so $P = 100/(1 + 4e^{-rt})$.
    problems:
      - id: time-to-cool
        title: Waiting for a casting to cool
        skill: 5
        variants:
          - {A: 20, P: 180, Q: 140, m: 10, G: 60}
          - {A: 25, P: 225, Q: 185, m: 6, G: 50}
          - {A: 15, P: 165, Q: 105, m: 12, G: 45}
        let:
          f: (Q - A) / (P - A)
          g: (G - A) / (P - A)
        prompt: |
          A metal casting at @{P} °C is left in a room at @{A} °C. After @{m} minutes it is at @{Q} °C. By Newton's law of cooling, how long after it was left does it reach @{G} °C?
        number:
          answer: m * log(g) / log(f)
          decimals: 1
          unit: min
          slips:
            - value: m * (P - G) / (P - Q)
              why: That keeps the cooling rate constant, but it slows as the gap closes.
            - value: m * log(G / P) / log(Q / P)
              why: That lets the temperature decay toward 0 °C instead of toward the room's temperature.
        verify: 'near(answer/m, integrate(u(T) = 1/(T - A), G, P)/integrate(v(T) = 1/(T - A), Q, P))'
        steps:
          - title: Measure each temperature from the room's
            text: |
              The gap starts at @{P - A} °C, is @{Q - A} °C after @{m} minutes, and must fall to @{G - A} °C.
          - title: Find how the gap shrinks
            text: |
              Every @{m} minutes multiply it by $@{Q - A}/@{P - A} = @{f}$. The target is the fraction $@{G - A}/@{P - A} = @{g}$ of the starting gap.
              $$@{f}^{t/@{m}} = @{g}$$
          - title: Solve for the time
            text: |
              Logarithms bring the exponent down.
              $$t = \frac{@{m}\ln(@{g})}{\ln(@{f})} \approx @{fix(m * log(g) / log(f), 1)}\ \text{min}$$
        takeaway: In cooling, subtract the surrounding temperature before taking any ratio.
      - id: time-of-fastest-growth
        title: When a population grows fastest
        skill: 6
        kind: chain
        variants:
          - {r: 0.4, b: 0.0005, s: 50}
          - {r: 0.6, b: 0.0005, s: 100}
          - {r: 0.5, b: 0.001, s: 20}
        let:
          K: round(r / b)
          A: (K - s) / s
        prompt: |
          A lake is stocked with @{s} fish. With $t$ in years, the population obeys this equation. At what time is it growing fastest?
          $$P' = @{r}P - @{b}P^2$$
        number:
          answer: log(A) / r
          decimals: 2
          unit: years
          slips:
            - value: log(K / (2 * s)) / r
              why: That reaches half of the capacity by pure exponential growth, ignoring the crowding on the way.
            - value: log(K / s) / r
              why: That starts the ratio at $K/P_0$. It is the room left, $K - P_0$, that goes on top.
        verify: 'near(ode(f(t, y) = r*y - b*y^2, 0, s, answer), argmax(g(p) = r*p - b*p^2, 0, 2000), 1e-4)'
        steps:
          - title: Find the population at which the rate peaks
            text: |
              The rate is a parabola in $P$, with zeros at 0 and at the capacity $K = @{r}/@{b} = @{K}$. It peaks halfway, at @{K / 2} fish.
          - title: Track the ratio of room to population
            text: |
              This ratio starts at $@{K - s}/@{s} = @{A}$, and decays at the rate @{r} per year.
              $$\frac{K - P}{P} = @{A}e^{-@{r}t}$$
          - title: Find when the lake is half full
            text: |
              Then the room left equals the population, so the ratio is 1.
              $$t = \frac{\ln(@{A})}{@{r}} \approx @{fix(log(A) / r, 2)}\ \text{years}$$
        takeaway: Logistic growth is fastest at half of the carrying capacity.
      - id: logistic-from-two-counts
        title: A forecast from two counts
        skill: 6
        kind: chain
        variants:
          - {K: 1000, P: 100, Q: 250, d: 3}
          - {K: 900, P: 100, Q: 300, d: 4}
          - {K: 1300, P: 100, Q: 325, d: 5}
        let:
          A: (K - P) / P
          B: (K - Q) / Q
          C: B^2 / A
        prompt: |
          A colony of beetles grows logistically, with a carrying capacity of @{K}. It has @{P} beetles at first and @{Q} after @{d} weeks. How many does the model predict after @{2 * d} weeks?
        number:
          answer: K / (1 + C)
          decimals: 0
          slips:
            - value: Q^2 / P
              why: That multiplies the population by the same factor again, which ignores the capacity.
            - value: 2 * Q - P
              why: That adds the same number of beetles again, but the growth rate has changed with the population.
        verify: 'near(integrate(f(p) = 1/(p*(K - p)), P, Q), integrate(g(p) = 1/(p*(K - p)), Q, min(answer, K - 1)))'
        steps:
          - title: Find a quantity that changes exponentially
            text: |
              In logistic growth, that quantity is $(K - P)/P$. At the two counts it is
              $$\frac{@{K - P}}{@{P}} = @{A}, \quad \frac{@{K - Q}}{@{Q}} = @{B}$$
          - title: Advance it by another equal interval
            text: |
              Each @{d} weeks multiply it by the same factor, so the growth rate itself is not needed.
              $$@{B} \times \frac{@{B}}{@{A}} = @{C}$$
          - title: Turn the ratio back into a population
            text: |
              The ratio is $K/P - 1$, so add 1 and divide into the capacity.
              $$P = \frac{@{K}}{1 + @{C}} \approx @{fix(K / (1 + C), 0)}$$
        takeaway: In logistic growth, equal times multiply the ratio of room to population by equal factors.
      - id: oven-from-three-readings
        title: An oven's temperature from three readings
        skill: 5
        kind: chain
        variants:
          - {P: 20, Q: 80, R: 120}
          - {P: 25, Q: 75, R: 110}
          - {P: 30, Q: 110, R: 150}
        let:
          f: (R - Q) / (Q - P)
          A: P + (Q - P) / (1 - f)
        prompt: |
          A probe at @{P} °C is put into an oven that is held at a constant temperature. It reads @{Q} °C after 1 minute and @{R} °C after 2 minutes. By Newton's law of heating and cooling, how hot is the oven?
        number:
          answer: A
          decimals: 0
          unit: °C
          slips:
            - value: A - P
              why: That is the starting gap between the oven and the probe.
            - value: R + f * (R - Q)
              why: That is the reading after 3 minutes, when the probe is still warming.
        verify: 'answer > R and near(log((answer - P)/(answer - Q)), log((answer - Q)/(answer - R)))'
        steps:
          - title: Relate the three gaps
            text: |
              Call the oven's temperature $A$. Each minute multiplies the gap by the same factor.
              $$\frac{A - @{Q}}{A - @{P}} = \frac{A - @{R}}{A - @{Q}}$$
          - title: Clear the fractions
            text: |
              Cross-multiplying puts $A^2$ on both sides, where it cancels.
              $$@{Q^2} - @{2 * Q}A = @{P * R} - @{P + R}A$$
          - title: Solve for the oven's temperature
            text: |
              In degrees Celsius,
              $$A = \frac{@{Q^2 - P * R}}{@{2 * Q - P - R}} \approx @{fix(A, 0)}$$
        takeaway: Three equally spaced readings of an exponential approach reveal the value that it is heading for.
      - id: tank-that-fills
        title: Salt in a tank that is filling
        skill: 5
        kind: chain
        variants:
          - {V: 100, W: 400, c: 3, q: 2}
          - {V: 60, W: 150, c: 5, q: 3}
          - {V: 120, W: 200, c: 4, q: 4}
        prompt: |
          A @{W} L tank starts with @{V} L of pure water. Brine with @{c} g/L of salt enters at @{2 * q} L/min, and the well-stirred mixture leaves at @{q} L/min. How much salt is in the tank at the moment it becomes full?
        number:
          answer: c * (W^2 - V^2) / W
          unit: g
          slips:
            - value: 2 * c * (W - V)
              why: That is all the salt that entered. Some of it has left through the outflow.
            - value: c * (W - V)
              why: That gives the outflow the brine's concentration, but the mixture is weaker.
            - value: c * W
              why: That fills the tank with undiluted brine, though some of the pure water remains.
        verify: 'near(answer, ode(f(t, y) = 2*q*c - q*y/(V + q*t), 0, 0, (W - V)/q), 1e-5)'
        steps:
          - title: Balance the salt, allowing for the changing volume
            text: |
              The volume is $V = @{V} + @{q}t$ liters. Salt enters at @{2 * q * c} g/min, and leaves with the concentration $S/V$.
              $$S' + \frac{@{q}S}{@{V} + @{q}t} = @{2 * q * c}$$
          - title: Find the integrating factor
            text: |
              The coefficient of $S$ integrates to $\ln V$, so the factor is $V$ itself.
              $$(VS)' = @{2 * q * c}V$$
          - title: Integrate from the start
            text: |
              Since $V' = @{q}$, an antiderivative of $V$ is $V^2/@{2 * q}$. There is no salt when $V = @{V}$.
              $$VS = @{c}(V^2 - @{V}^2)$$
          - title: Stop when the tank is full
            text: |
              Put in $V = @{W}$.
              $$S = \frac{@{c}(@{W}^2 - @{V}^2)}{@{W}} = @{c * (W^2 - V^2) / W}\ \text{g}$$
        takeaway: When the flows differ, the volume in the outflow's concentration is a function of time.
