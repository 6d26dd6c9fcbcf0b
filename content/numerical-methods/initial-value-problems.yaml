skills:
  - Step a solution forward with Euler's method
  - Correct an Euler prediction with Heun's method
  - Carry out a classical Runge-Kutta step
  - Choose the next step size from an error estimate
  - Find the step size at which an explicit method turns unstable
  - Step a stiff equation with backward Euler
lessons:
  - id: euler-and-heun
    title: Euler and Heun
    cards:
      - title: Follow the slope for one step
        text: |
          The equation $y' = f(t, y)$ gives a slope at every point. **Euler's method** holds the starting slope for a whole step of length $h$:
          $$y_{n+1} = y_n + h\,f(t_n, y_n)$$
          For $y' = 2y$ from $y = 1$, a step of 0.1 gives 1.2. The error at a fixed end time is proportional to $h$.

          For a second-order equation, make the velocity a second unknown. Then update both unknowns from their old values.
      - title: Predict, then correct
        text: |
          **Heun's method** uses an Euler step only to predict the slope at the far end. It then repeats the step from the start, with the mean of the two slopes:
          $$\begin{aligned} k_1 &= f(t_n, y_n) \\ k_2 &= f(t_n + h,\ y_n + hk_1) \\ y_{n+1} &= y_n + \tfrac{h}{2}(k_1 + k_2) \end{aligned}$$
          For $y' = 2y$ from 1 with $h = 0.1$, the slopes are 2 and 2.4, giving 1.22. Each step costs two evaluations of $f$, but the error at a fixed end time is proportional to $h^2$.
    problems:
      - id: two-euler-steps
        title: Two Euler steps
        skill: 1
        variants:
          - {c: 4, u: 3, h: 0.2}
          - {c: 6, u: 5, h: 0.1}
          - {c: 2, u: 8, h: 0.25}
        let:
          p: u - 2 * u * h
          k: c * h - 2 * p
        prompt: |
          For $y' = @{c}t - 2y$ with $y(0) = @{u}$, what does Euler's method with $h = @{h}$ give for $y(@{2 * h})$?
        number:
          answer: round(p + h * k, 6)
          slips:
            - value: u - 4 * u * h
              why: That keeps the first slope for both steps.
            - value: p - 2 * p * h
              why: That leaves $t$ at 0 in the second slope. The time has advanced too.
            - value: p
              why: That is the value at $t = @{h}$, after only one step.
        verify: near(answer, c * h - c / 4 + (u + c / 4) * (1 - 2 * h)^2)
        steps:
          - title: Follow the slope at the start
            text: |
              At $t = 0$ and $y = @{u}$, the slope is $@{-2 * u}$.
              $$y_1 = @{u} + @{h}(@{-2 * u}) = @{p}$$
          - title: Find the slope at the new point
            text: |
              Both $t$ and $y$ have changed.
              $$@{c}(@{h}) - 2(@{p}) = @{k}$$
          - title: Take the second step
            text: |
              It starts from $y_1$ and reaches $t = @{2 * h}$.
              $$y_2 = @{p} + @{h}(@{k}) = @{p + h * k}$$
        takeaway: Each Euler step uses the slope at its own starting time and value.
      - id: heun-step
        title: One corrected step
        skill: 2
        variants:
          - {u: 2, h: 0.1}
          - {u: 3, h: 0.1}
          - {u: 1, h: 0.4}
        let:
          p: u - h * u^2
          k: h - p^2
          Y: u + h / 2 * (k - u^2)
        prompt: |
          For $y' = t - y^2$ with $y(0) = @{u}$, take one step of Heun's method (the explicit trapezoidal method) with $h = @{h}$. What is $y(@{h})$?
        number:
          answer: Y
          decimals: 3
          slips:
            - value: p
              why: That is the Euler prediction, before it is corrected.
            - value: u + h * k
              why: That uses only the slope at the far end, in place of the mean of both.
            - value: Y - h^2 / 2
              why: That takes the second slope at $t = 0$. It belongs at the end of the step.
        verify: 'g(s, n) = s + h * ((n - 1) * h - s^2); near(answer, (u + iterate(g, u, 2)) / 2)'
        steps:
          - title: Predict the end of the step
            text: |
              The starting slope is $k_1 = @{-u^2}$, so Euler's method predicts
              $$@{u} + @{h}(@{-u^2}) = @{p}$$
          - title: Find the slope at the predicted point
            text: |
              Use the end time together with the predicted value.
              $$k_2 = @{h} - @{p}^2 = @{k}$$
          - title: Redo the step with the mean slope
            text: |
              The mean is $@{(k - u^2) / 2}$, and the step starts again from @{u}.
              $$@{u} + @{h}(@{(k - u^2) / 2}) \approx @{fix(Y, 3)}$$
        takeaway: Heun's prediction only supplies a second slope, and the real step starts from the original point.
      - id: spring-euler
        title: Euler for a second-order equation
        skill: 1
        kind: chain
        variants:
          - {k: 4, u: 2, v: 3, h: 0.1}
          - {k: 9, u: 1, v: 2, h: 0.1}
          - {k: 5, u: 3, v: -1, h: 0.2}
        let:
          X: u + h * v
          V: v - h * k * u
        prompt: |
          A mass on a spring obeys $x'' = -@{k}x$, with $x(0) = @{u}$ and $x'(0) = @{v}$. The equation is written as a first-order system in $x$ and $v = x'$. What is $(x, v)$ after **two** explicit Euler steps of $h = @{h}$?
        choice:
          show: '$(@{fix(it[1], 2)}, @{fix(it[2], 2)})$'
          right: {value: '[X + h * V, V - h * k * X]'}
          wrong:
            - value: '[X, V]'
              why: That is the state after only one step.
            - value: '[u + 2 * h * v, v - 2 * h * k * u]'
              why: That keeps the starting velocity and acceleration for both steps.
            - value: '[X + h * (v - h * k * X), v - h * k * X - h * k * (X + h * (v - h * k * X))]'
              why: That finds each acceleration from the position just updated. Explicit Euler uses only the old state.
        verify: near(answer, [[1, h], [-k * h, 1]]^2 * [u, v])
        steps:
          - title: Give each unknown its own slope
            text: |
              The position changes at the velocity, and the velocity at the acceleration.
              $$x' = v, \quad v' = -@{k}x$$
          - title: Advance both from the starting state
            text: |
              The slopes are $@{v}$ and $@{-k * u}$.
              $$x_1 = @{u} + @{h}(@{v}) = @{X}$$
              $$v_1 = @{v} + @{h}(@{-k * u}) = @{V}$$
          - title: Advance both again
            text: |
              The slopes are now $@{V}$ and $@{-k * X}$.
              $$x_2 = @{X} + @{h}(@{V}) = @{X + h * V}$$
              $$v_2 = @{V} + @{h}(@{-k * X}) = @{round(V - h * k * X, 6)}$$
        takeaway: For a system, find all the slopes from the old state, and then update all the unknowns together.
      - id: same-budget
        title: Euler's price for Heun's accuracy
        skill: 2
        kind: chain
        variants:
          - {E: 0.08, H: 0.004, N: 100}
          - {E: 0.05, H: 0.002, N: 80}
          - {E: 0.06, H: 0.005, N: 200}
        let:
          r: N / 20
          T: H / r^2
        prompt: |
          With 10 steps across an interval, Euler's method has a final error of @{E}, and Heun's method @{H}. Both errors already follow their methods' orders. Heun's method is now allowed @{N} **evaluations** of $f$. About how many evaluations would Euler's method need to match its accuracy?
        number:
          answer: round(10 * E / T)
          slips:
            - value: 40 * E / T
              why: That gives Heun's method @{N} steps, but each of its steps costs two evaluations.
            - value: 10 * E / H * r
              why: That makes Heun's error proportional to the step. It follows the step's square.
        verify: near(E * 10 / answer / (H * 100), (2 / N)^2)
        steps:
          - title: Turn Heun's budget into steps
            text: |
              Each step needs two slopes, so it gets @{N / 2} steps. They are @{r} times shorter than before.
          - title: Find its new error
            text: |
              Heun's method is second-order.
              $$\frac{@{H}}{@{r}^2} = @{T}$$
          - title: Scale Euler's work to match
            text: |
              Euler's method is first-order, with one evaluation in each step. Its count must grow by the whole ratio of the errors.
              $$10 \times \frac{@{E}}{@{T}} = @{commas(10 * E / T)}$$
        takeaway: Compare methods at equal numbers of function evaluations, where a higher order soon repays its extra stages.
      - id: heun-against-euler
        title: How far apart two methods drift
        skill: 2
        kind: chain
        variants:
          - {k: 2, h: 0.2, n: 5, u: 100}
          - {k: 5, h: 0.1, n: 4, u: 200}
          - {k: 3, h: 0.1, n: 6, u: 50}
        let:
          z: k * h
          P: 1 - z
          Q: 1 - z + z^2 / 2
        prompt: |
          The decay $y' = -@{k}y$, with $y(0) = @{u}$, is advanced by @{n} steps of $h = @{h}$. By how much does the result of Heun's method exceed that of Euler's method?
        number:
          answer: u * (Q^n - P^n)
          decimals: 2
          slips:
            - value: n * u * z^2 / 2
              why: That repeats the first step's difference @{n} times, but the differences decay along with the solution.
            - value: u * (exp(-z * n) - P^n)
              why: That compares the exact solution with Euler's. Heun's method has an error of its own.
        verify: 'f(s) = -k * s; near(answer, iterate(g(s) = s + h / 2 * (f(s) + f(s + h * f(s))), u, n) - iterate(w(s) = s + h * f(s), u, n))'
        steps:
          - title: Write an Euler step as a multiplication
            text: |
              The slope is proportional to $y$, so every step multiplies $y$ by the same factor.
              $$1 - @{k} \times @{h} = @{P}$$
          - title: Do the same for a Heun step
            text: |
              Its slopes are taken at $y$ and at the predicted $@{P}y$, so its factor is
              $$1 - @{z} \times \frac{1 + @{P}}{2} = @{Q}$$
          - title: Raise each factor to the number of steps
            text: |
              This replaces tracing the steps one by one.
              $$@{u}(@{Q}^@{n} - @{P}^@{n}) \approx @{fix(u * (Q^n - P^n), 2)}$$
        takeaway: On a linear decay, a one-step method is just repeated multiplication by its own factor.
  - id: runge-kutta-and-control
    title: Runge-Kutta and Step Control
    cards:
      - title: Four slopes in one step
        text: |
          The classical Runge-Kutta method, **RK4**, samples one slope at the start, two at the middle and one at the end. Each trial value begins from $y$ and uses the slope just found:
          $$\begin{aligned} k_1 &= f(t,\ y) \\ k_2 &= f(t + \tfrac h2,\ y + \tfrac h2k_1) \\ k_3 &= f(t + \tfrac h2,\ y + \tfrac h2k_2) \\ k_4 &= f(t + h,\ y + hk_3) \end{aligned}$$
          The step then adds
          $$\frac h6(k_1 + 2k_2 + 2k_3 + k_4)$$
          With slopes of 1, 2, 2 and 3, a step of 0.5 adds 1.
      - title: Let the error choose the step
        text: |
          A method of order $p$ makes a **local** error proportional to $h^{p+1}$ in each step. An adaptive solver estimates that error, $E$, by comparing with a higher-order result, or with two half steps. It rejects the step if $E$ exceeds the tolerance. Either way, it next tries
          $$h_\text{new} = s\,h\left(\frac{\text{tol}}{E}\right)^{1/(p+1)}$$
          The **safety factor** $s$ is a little below 1. With $p = 2$ and an error 8 times too large, the step must at least be halved.
    problems:
      - id: rk4-stage-order
        title: The stages of one step
        skill: 3
        kind: recall
        prompt: |
          Put the work of one classical RK4 step in order.
        order:
          - text: Find the slope at the known point
            why: This is the only slope that needs no trial value.
          - text: Reach the midpoint with the known point's slope
            why: This trial value gives the first of two midpoint slopes.
          - text: Reach the midpoint with a midpoint slope
            why: A midpoint slope must already exist to improve the trial value.
          - text: Reach the end with a single midpoint slope
            why: It uses the improved midpoint slope, and supplies the slope at the end.
          - text: Reach the end with a weighted mean slope
            why: The mean needs all four slopes.
        steps:
          - title: Find what can be computed at once
            text: |
              Only the start of the step is known, so its slope $k_1$ comes before everything else.
          - title: Follow the chain of trial values
            text: |
              Half a step along $k_1$ gives $k_2$. Half a step along $k_2$ gives $k_3$, and a full step along $k_3$ gives $k_4$.
          - title: Make the real step
            text: |
              All the trial values are discarded. The step is taken from the start, weighting the slopes 1, 2, 2 and 1.
        takeaway: Each Runge-Kutta stage restarts from the known point, using the slope from the stage before.
      - id: rk4-step
        title: One full Runge-Kutta step
        skill: 3
        variants:
          - {u: 1, h: 0.4}
          - {u: 3, h: 0.4}
          - {u: 2, h: 0.6}
        let:
          g: h / 2
          B: g + u + g * u
          C: g + u + g * B
          D: h + u + h * C
          S: u + 2 * B + 2 * C + D
        prompt: |
          For $y' = t + y$ with $y(0) = @{u}$, what does one classical RK4 step give for $y(@{h})$?
        number:
          answer: u + h * S / 6
          decimals: 4
          slips:
            - value: u + h * (u + B + C + D) / 4
              why: That weights the four slopes equally. The two midpoint slopes count double.
            - value: u + h * C
              why: That is the trial value used to find the fourth slope.
            - value: h * S / 6
              why: That is the change in $y$, which must be added to its starting value.
        verify: near(answer, (u + 1) * sumOf(f(n) = h^n / factorial(n), 0, 4) - h - 1)
        steps:
          - title: Use the starting slope to probe the midpoint
            text: |
              At the start, $k_1 = @{u}$. Half a step along it gives a trial value of @{u + g * u} at $t = @{g}$.
              $$k_2 = @{g} + @{u + g * u} = @{B}$$
          - title: Probe the midpoint again
            text: |
              Starting again from @{u}, half a step along $k_2$ gives @{u + g * B}.
              $$k_3 = @{g} + @{u + g * B} = @{C}$$
          - title: Probe the far end
            text: |
              A whole step along $k_3$ gives @{u + h * C} at $t = @{h}$.
              $$k_4 = @{h} + @{u + h * C} = @{D}$$
          - title: Step with the weighted slopes
            text: |
              Counting $k_2$ and $k_3$ twice, the slopes add to @{S}.
              $$@{u} + \frac{@{h}}{6}(@{S}) \approx @{fix(u + h * S / 6, 4)}$$
        takeaway: RK4 weights its start, two midpoint and end slopes by 1, 2, 2 and 1, out of 6.
      - id: next-step-size
        title: The next step for an adaptive solver
        skill: 4
        variants:
          - {h: 0.2, E: 32, T: 1}
          - {h: 0.5, E: 50, T: 5}
          - {h: 0.1, E: 2, T: 40}
        let:
          q: T / E
        prompt: |
          A solver takes a step of @{h} with a **fourth-order** method, and estimates that step's local error as $@{sci(E * 1e-6, 2)}$. Its tolerance for each step is $@{sci(T * 1e-6, 2)}$. It next tries 0.9 times the step predicted to just meet the tolerance. What step is that?
        number:
          answer: 0.9 * h * q^0.2
          decimals: 3
          slips:
            - value: 0.9 * h * q^0.25
              why: That uses the fourth root. The error of a single step follows the fifth power of its length.
            - value: 0.9 * h / q^0.2
              why: That has the ratio upside down, so that a large error would lengthen the step.
            - value: h * q^0.2
              why: That leaves out the safety factor.
        verify: near(E / h^5 * (answer / 0.9)^5, T)
        steps:
          - title: Compare the error with the tolerance
            text: |
              The error is @{E > T ? "too large, so this step is rejected" : "within the tolerance, so this step is kept"}. To equal the tolerance, it would be multiplied by @{q}.
          - title: Turn that into a factor for the step
            text: |
              A fourth-order method's local error is proportional to $h^5$.
              $$@{q}^{1/5} \approx @{fix(q^0.2, 4)}$$
          - title: Leave a margin
            text: |
              Aiming a little short makes a rejection less likely.
              $$0.9 \times @{h} \times @{fix(q^0.2, 4)} \approx @{fix(0.9 * h * q^0.2, 3)}$$
        takeaway: Step control uses the local error's exponent, which is one more than the method's order.
      - id: euler-heun-control
        title: An error estimate from two methods
        skill: 4
        kind: chain
        variants:
          - {u: 1, h: 0.2, T: 0.011}
          - {u: 2, h: 0.1, T: 0.005}
          - {u: 1, h: 0.4, T: 0.02}
        let:
          p: u + h * u^2
          E: h / 2 * (p^2 - u^2)
        prompt: |
          A solver for $y' = y^2$ tries a step of @{h} from $y = @{u}$. It takes the gap between the Heun and Euler results as **Euler's** local error. With no safety factor, what step does it predict will bring that error to @{T}?
        number:
          answer: h * sqrt(T / E)
          decimals: 3
          slips:
            - value: h * T / E
              why: That makes the local error proportional to the step, which is true only of Euler's accumulated error.
            - value: h * cbrt(T / E)
              why: That uses the exponent of Heun's local error. The gap measures the error of the cruder method.
            - value: h * sqrt(T / (2 * E))
              why: That takes the gap as $h$ times the change in slope. Heun's method uses only half of that change.
        verify: 'g(s) = s + h * s^2; gap = (u + g(g(u))) / 2 - g(u); near(gap * (answer / h)^2, T)'
        steps:
          - title: Find the two slopes that the methods use
            text: |
              The starting slope is @{u^2}, so Euler's method reaches @{p}. The slope there is @{p^2}.
          - title: Find the gap between the results
            text: |
              Euler uses $k_1$ and Heun the mean of $k_1$ and $k_2$, so they differ by $h(k_2 - k_1)/2$.
              $$\frac{@{h}}{2}(@{p^2} - @{u^2}) = @{E}$$
          - title: Shrink the step to fit
            text: |
              Euler's local error is proportional to $h^2$, so take a square root.
              $$@{h}\sqrt{\frac{@{T}}{@{E}}} \approx @{fix(h * sqrt(T / E), 3)}$$
        takeaway: The gap between two methods estimates the error of the lower-order one, and scales with its exponent.
      - id: rk4-as-quadrature
        title: Runge-Kutta when only time matters
        skill: 3
        kind: chain
        variants:
          - {c: 15, h: 2}
          - {c: 60, h: 1}
          - {c: 30, h: 2}
        let:
          B: c * (h / 2)^4
          D: c * h^4
          Y: h / 6 * (4 * B + D)
          X: c * h^5 / 5
        prompt: |
          One classical RK4 step of $h = @{h}$ is applied to $y' = @{c}t^4$, with $y(0) = 0$. What is its result minus the exact $y(@{h})$?
        choice:
          show: '$@{round(it, 3)}$'
          right: {value: Y - X}
          wrong:
            - value: '0'
              why: RK4 would be exact here for a solution of degree 4. This slope has degree 4, so the solution has degree 5.
            - value: h * (2 * B + D) / 4 - X
              why: That averages the four slopes equally, without doubling the middle two.
            - value: h * D / 2 - X
              why: That averages only the two end slopes, as Heun's method does.
        verify: 'f(t) = c * t^4; near(answer, (2 * h * f(h / 2) + h * (f(0) + f(h)) / 2) / 3 - integrate(f, 0, h))'
        steps:
          - title: See what the trial values contribute
            text: |
              The slope does not depend on $y$, so they do not matter. The four slopes are 0, @{B}, @{B} and @{D}.
          - title: Combine the slopes
            text: |
              The equal midpoint slopes merge into one of weight 4, which is Simpson's rule.
              $$\frac{@{h}}{6}(0 + 4 \times @{B} + @{D}) = @{Y}$$
          - title: Compare with the exact solution
            text: |
              Integrating gives $y = @{c / 5}t^5$, which is @{X} at the end of the step.
              $$@{Y} - @{X} = @{Y - X}$$
        takeaway: When the slope depends on time alone, RK4 reduces to Simpson's rule.
  - id: stability-and-stiffness
    title: Stability and Stiffness
    cards:
      - title: A step can turn decay into growth
        text: |
          On $y' = \lambda y$, each Euler step multiplies $y$ by $1 + h\lambda$. A decaying solution is computed as decaying only if
          $$|1 + h\lambda| < 1$$
          For a real, negative $\lambda$, that means $h < 2/|\lambda|$. With $\lambda = -4$, the limit is 0.5.

          In a linear system, every eigenvalue must pass this test, complex ones included. The system is **stiff** when a fast decay forces tiny steps, long after it has stopped mattering to the solution.
      - title: Use the slope at the far end
        text: |
          **Backward Euler** takes its slope at the new time and the new, unknown value:
          $$y_{n+1} = y_n + h\,f(t_{n+1}, y_{n+1})$$
          Each step means solving an equation. If that has several roots, keep the one that tends to $y_n$ as $h$ shrinks.

          On $y' = \lambda y$, the step divides $y$ by $1 - h\lambda$, so a decay stays a decay at **any** step size. With $\lambda = -4$ and $h = 1$, it takes 10 to 2, where explicit Euler would give −30.
    problems:
      - id: four-amplifications
        title: Two methods at two step sizes
        skill: 5
        variants:
          - {k: 10}
          - {k: 50}
        prompt: |
          The equation $y' = -@{k}y$ starts from $y = 1$. Match each method and step to its next two values.
        match:
          - left: Explicit Euler, $h = @{1.5 / k}$
            right: −0.5, then 0.25
            why: Its factor is $1 - 1.5$, so it overshoots zero but still decays.
          - left: Explicit Euler, $h = @{4 / k}$
            right: −3, then 9
            why: Its factor is $1 - 4$, whose size is above 1.
          - left: Backward Euler, $h = @{1.5 / k}$
            right: 0.4, then 0.16
            why: Each step divides by $1 + 1.5$.
          - left: Backward Euler, $h = @{4 / k}$
            right: 0.2, then 0.04
            why: Each step divides by $1 + 4$, so the longer step simply decays more.
        steps:
          - title: Measure each step against the decay rate
            text: |
              Only the product of rate and step matters.
              $$@{k} \times @{1.5 / k} = 1.5, \quad @{k} \times @{4 / k} = 4$$
          - title: Find the explicit factors
            text: |
              Using the old slope multiplies $y$ by 1 minus that product, which gives −0.5 and −3.
          - title: Find the implicit factors
            text: |
              Using the new slope divides $y$ by 1 plus that product. The factors 0.4 and 0.2 are positive and below 1, like that of the true decay.
        takeaway: A long step makes explicit Euler oscillate or blow up on a decay, but never backward Euler.
      - id: backward-euler-forced
        title: One implicit step with a moving target
        skill: 6
        variants:
          - {k: 40, h: 0.1, u: 3, c: 5}
          - {k: 45, h: 0.2, u: 6, c: 10}
          - {k: 30, h: 0.1, u: 2, c: 8}
        let:
          z: k * h
          Y: (u + z * c * h) / (1 + z)
        prompt: |
          A fast sensor tracks a ramp according to $y' = -@{k}(y - @{c}t)$, with $y(0) = @{u}$. What does one **backward** Euler step give for $y(@{h})$?
        number:
          answer: Y
          decimals: 2
          slips:
            - value: u * (1 - z)
              why: That uses the slope at the start, which is explicit Euler.
            - value: u / (1 + z)
              why: That takes the ramp at $t = 0$. The implicit slope uses the new time as well as the new value.
        verify: near(answer - h * (-k * (answer - c * h)), u)
        steps:
          - title: Write the step with the slope at its far end
            text: |
              At $t = @{h}$, the ramp has reached @{c * h}. With $@{k}h = @{z}$,
              $$y_1 = @{u} - @{z}(y_1 - @{c * h})$$
          - title: Gather the unknown on one side
            text: |
              The equation is linear in $y_1$.
              $$@{1 + z}y_1 = @{u} + @{z * c * h}$$
          - title: Solve and check the result
            text: |
              $$y_1 = \frac{@{u + z * c * h}}{@{1 + z}} = @{fix(Y, 2)}$$
              This lies between the old value and the ramp's new one, with no overshoot.
        takeaway: Backward Euler evaluates the whole slope at the new time, and then solves for the new value.
      - id: stiff-system-limit
        title: The step limit for a coupled system
        skill: 5
        kind: chain
        variants:
          - {a: 51, b: 49}
          - {a: 13, b: 12}
          - {a: 22, b: 18}
        prompt: |
          Explicit Euler is applied to this system. Below what step size do all of its computed solutions decay?
          $$\begin{aligned} u' &= -@{a}u + @{b}v \\ v' &= @{b}u - @{a}v \end{aligned}$$
        number:
          answer: 2 / (a + b)
          decimals: 3
          slips:
            - value: 2 / (a - b)
              why: That suits the slow mode. Any trace of the fast one would then grow enormously.
            - value: 2 / a
              why: That reads the rate from the diagonal. The coupling makes one mode decay faster than that.
            - value: 1 / (a + b)
              why: That is where the fast mode starts to alternate in sign. It still decays up to twice that step.
        verify: 'G = [[1 - answer * a, answer * b], [answer * b, 1 - answer * a]]; near(norm(G^400 * [1, 0]), sqrt(0.5), 1e-3)'
        steps:
          - title: Separate the system into modes
            text: |
              Adding the equations shows that $u + v$ decays at a rate of @{a - b}. Subtracting shows that $u - v$ decays at @{a + b}. The eigenvalues are $@{b - a}$ and $@{-a - b}$.
          - title: Find the mode that limits the step
            text: |
              Each is multiplied by its own $1 + h\lambda$, and the fast mode's factor reaches −1 first.
              $$1 - @{a + b}h > -1$$
          - title: Solve for the step
            text: |
              The limit stays in force even after the fast mode has died away.
              $$h < \frac{2}{@{a + b}} = @{2 / (a + b)}$$
        takeaway: The fastest eigenvalue limits an explicit step, however little it contributes to the solution.
      - id: backward-euler-nonlinear
        title: An implicit step for a fast reaction
        skill: 6
        kind: chain
        variants:
          - {k: 20, h: 0.1, u: 3}
          - {k: 50, h: 0.1, u: 4}
          - {k: 40, h: 0.1, u: 1.5}
        let:
          z: k * h
          D: 1 + 4 * z * u
          Y: (sqrt(D) - 1) / (2 * z)
        prompt: |
          A reactant's concentration obeys $c' = -@{k}c^2$, with $c(0) = @{u}$. One backward Euler step of $h = @{h}$ is solved exactly. What concentration does it give?
        number:
          answer: Y
          decimals: 2
          slips:
            - value: u / (1 + z * u)
              why: That keeps one factor of the square at its old value. Backward Euler uses the new value in both.
            - value: u - z * u^2
              why: That is the explicit step, which overshoots to a negative concentration.
            - value: -1 / z - Y
              why: That root is negative, and does not approach the starting value as the step shrinks.
        verify: answer > 0 and near(answer + h * k * answer^2, u)
        steps:
          - title: Put the unknown into the slope
            text: |
              Call the new concentration $c$. With $@{k}h = @{z}$,
              $$c = @{u} - @{z}c^2$$
          - title: Solve the resulting quadratic
            text: |
              It rearranges to $@{z}c^2 + c - @{u} = 0$.
              $$c = \frac{-1 \pm \sqrt{@{D}}}{@{2 * z}}$$
          - title: Keep the root that continues the solution
            text: |
              The roots are $@{Y}$ and $@{-1 / z - Y}$. Only the positive one is a possible concentration, and only it tends to @{u} as the step shrinks.
        takeaway: A nonlinear implicit step is a root-finding problem, and the right root is the one connected to the old value.
      - id: oscillator-step-limit
        title: The step limit for a damped oscillation
        skill: 5
        kind: chain
        variants:
          - {a: 1, w: 7}
          - {a: 2, w: 6}
          - {a: 3, w: 4}
        let:
          K: a^2 + w^2
        prompt: |
          The damped oscillation $x'' + @{2 * a}x' + @{K}x = 0$ is written as a first-order system, and advanced by explicit Euler. Below what step size does the computed oscillation die away?
        choice:
          show: '@{sig(it, 2)}'
          right: {value: 2 * a / K}
          wrong:
            - value: 2 / a
              why: That uses only the eigenvalue's real part. Its imaginary part enlarges the factor too.
            - value: 2 / sqrt(K)
              why: That is $2/|\lambda|$, which is the limit only for a real eigenvalue.
            - value: a / K
              why: That step makes the factor smallest in size. It stays below 1 up to twice that step.
        verify: near(det([[1, answer], [-(a^2 + w^2) * answer, 1 - 2 * a * answer]]), 1)
        steps:
          - title: Find the system's eigenvalues
            text: |
              They are the roots of $\lambda^2 + @{2 * a}\lambda + @{K} = 0$.
              $$\lambda = -@{a} \pm @{w}i$$
          - title: Find the size of Euler's factor
            text: |
              The factor $1 + h\lambda$ is complex, so add the squares of its two parts.
              $$(1 - @{coef(a, "h")})^2 + (@{w}h)^2 < 1$$
          - title: Solve the inequality
            text: |
              Expanding and canceling the 1 leaves $@{K}h^2 < @{2 * a}h$.
              $$h < \frac{@{2 * a}}{@{K}} = @{2 * a / K}$$
        takeaway: Explicit Euler needs very short steps on a lightly damped oscillation, because the imaginary part also enlarges its factor.
