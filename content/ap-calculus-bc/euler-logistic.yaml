skills:
  - Solve a separable equation that calls for parts or partial fractions
  - Approximate a solution with Euler's method
  - Decide whether Euler's method runs high or low
  - Turn a description of growth into a logistic equation
  - Find the carrying capacity and long-run behavior of a logistic model
  - Find where logistic growth is fastest
lessons:
  - id: eulers-method
    title: Stepping with Euler's Method
    cards:
      - title: Follow the slope, then look again
        text: |
          Euler's method moves along a tangent for a step $h$, then recomputes the slope at the point it has reached.
          $$y_\text{new} = y + h \cdot \frac{dy}{dx}$$
          For $dy/dx = xy$ with $y(1) = 2$ and $h = 0.5$:

          | $x$ | $y$ | Slope | Change |
          |---|---|---|---|
          | 1 | 2 | 2 | 1 |
          | 1.5 | 3 | 4.5 | 2.25 |

          So $y(2) \approx 5.25$. To move to the left, use a negative $h$.
      - title: The bend decides the error
        text: |
          Each step goes straight while the solutions bend. Where the solution curves are **concave up**, they pull away above the steps, and Euler's method **underestimates**. Where they are concave down, it overestimates. Whether they rise or fall makes no difference.

          Find the concavity by differentiating the equation, or by watching how a slope field's segments turn as you follow a solution.
        figures:
          - alt: A concave up solution curve and two straight Euler steps start at the same point. The steps fall farther and farther below the curve.
            plot: |
              x 0..2.4 "x" step=1
              y 0..8 "y" step=2
              axes height=150
              fn exp(x) on=0..2 "solution" at=1.6 above-left
              line 0,1 1,2 2,4 "Euler" dashed at=1.6 below-right
              point 0,1
              point 1,2
              point 2,4
    problems:
      - id: two-steps-forward
        title: Two steps of Euler's method
        skill: 2
        variants:
          - {k: 6, b: 2}
          - {k: 4, b: 1}
          - {k: 7, b: 3}
        let:
          m1: k - b^2
          y1: b + m1 / 2
          m2: 1.5 * k - y1^2
          y2: y1 + m2 / 2
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = @{k}x - y^2$ with $f(1) = @{b}$. Use Euler's method, with two steps of equal size, to approximate $f(2)$.
        number:
          answer: y2
          slips:
            - value: b + m1
              why: That keeps the starting slope for both steps. The slope must be recomputed at $x = 1.5$.
            - value: y1 + (k - y1^2) / 2
              why: That updates $y$ for the second slope but leaves $x$ at 1.
        verify: 'near(answer, iterate(f(y, j) = y + 0.5*(k*(0.5 + 0.5*j) - y^2), b, 2))'
        steps:
          - title: Find the step size
            text: |
              Two equal steps must cover the interval from 1 to 2, so $h = 0.5$.
          - title: Step from the initial point
            text: |
              At $(1, @{b})$ the slope is $@{k} - @{b}^2 = @{m1}$.
              $$y_1 = @{b} + 0.5(@{m1}) = @{y1}$$
          - title: Step from the new point
            text: |
              Both coordinates have changed. At $(1.5, @{y1})$ the slope is $@{k}(1.5) - @{y1}^2 = @{m2}$.
              $$y_2 = @{y1} + 0.5(@{m2}) = @{y2}$$
        takeaway: Every Euler step uses the slope at the point where the previous step ended.
      - id: stepping-backward
        title: Euler's method from a table
        skill: 2
        variants:
          - {V: 10, A: 2, B: 5, C: 9}
          - {V: 4, A: -3, B: 1, C: 6}
          - {V: 7, A: 8, B: 3, C: -5}
        prompt: |
          The table gives values of $f'$, and $f(3) = @{V}$.

          | $x$ | 2.6 | 2.8 | 3 |
          |---|---|---|---|
          | $f'(x)$ | $@{A}$ | $@{B}$ | $@{C}$ |

          What is the approximation of $f(2.6)$ by Euler's method, starting at $x = 3$ with two steps of equal size?
        choice:
          show: '$@{fix(it, 1)}$'
          right: {value: V - 0.2 * (C + B)}
          wrong:
            - value: V + 0.2 * (C + B)
              why: That uses a positive step. Moving from 3 down to 2.6 makes each change in $x$ negative.
            - value: V - 0.2 * (B + A)
              why: That takes each slope where the step ends. Euler's method takes it where the step begins.
            - value: V - 0.4 * C
              why: That is one long step along the tangent at 3, with no new slope at 2.8.
        verify: 'near(answer + integrate(f(t) = B, 2.6, 2.8) + integrate(g(t) = C, 2.8, 3), V)'
        steps:
          - title: Find the step, with its sign
            text: |
              The target is to the left of the known value.
              $$h = \frac{2.6 - 3}{2} = -0.2$$
          - title: Step from the known value
            text: |
              This step begins at 3, so it uses $f'(3) = @{C}$.
              $$f(2.8) \approx @{V} - 0.2(@{C}) = @{fix(V - 0.2 * C, 1)}$$
          - title: Step again
            text: |
              This one begins at 2.8. The slope at 2.6 is never needed.
              $$f(2.6) \approx @{fix(V - 0.2 * C, 1)} - 0.2(@{B}) = @{fix(V - 0.2 * (B + C), 1)}$$
        takeaway: Going backward changes the sign of the step, but the slope still comes from the point you are leaving.
      - id: error-from-slope-field
        title: Judging Euler's method from a slope field
        skill: 3
        variants:
          - {k: -1, c: 3, b: 1, key: overdown}
          - {k: -1, c: 1, b: 3, key: underup}
          - {k: 0.8, c: 3.5, b: 3, key: overdown}
        let:
          up: b > c
          rises: k * (b - c) > 0
        prompt: |
          The slope field of a differential equation is shown. Let $y = f(x)$ be the solution through the marked point $(0, @{b})$. Euler's method with step size 0.5 is used to approximate $f(2)$. Which describes the approximation, with the correct reason?
        figures:
          - alt: |
              Slopes depend only on y. They are zero along y = @{c} and get steeper away from it. They are @{k < 0 ? "positive" : "negative"} below that line and have the opposite sign above it.
            plot: |
              x -0.5..3 "x" step=1
              y 0..4 "y" step=1
              axes height=210 nogrid
              slopes @{k}*(y - @{c}) step=0.5
              point 0,@{b} orange
        choice:
          pick: key
          options:
            - id: overdown
              text: Too high, since $f$ is concave down
              why: Along this solution the slopes climb from negative toward zero, so it is concave up.
            - id: underup
              text: Too low, since $f$ is concave up
              why: Along this solution the slopes, counted with their signs, decrease. It is concave down.
            - id: overup
              text: Too high, since $f$ is concave up
              why: Tangent lines lie below a concave up curve, so that bend would make the steps too low.
            - id: underdown
              text: Too low, since $f$ is concave down
              why: Tangent lines lie above a concave down curve, so that bend would make the steps too high.
        verify: 'answer == (iterate(f(y) = y + 0.5*k*(y - c), b, 4) > ode(g(t, y) = k*(y - c), 0, b, 2) ? "overdown" : "underup")'
        steps:
          - title: Trace the solution from the marked point
            text: |
              Following the segments to the right, the solution @{rises ? "rises" : "falls"} @{k < 0 ? "toward" : "away from"} the line $y = @{c}$ and gets @{k < 0 ? "flatter" : "steeper"} as it goes.
          - title: Decide how its slope is changing
            text: |
              A @{rises ? "positive" : "negative"} slope that moves @{k < 0 ? "toward" : "away from"} zero is @{up ? "increasing" : "decreasing"}. So this solution, like its neighbors, is concave @{up ? "up" : "down"}.
          - title: Compare the straight steps with the curve
            text: |
              Each step keeps its starting slope while the true slope @{up ? "increases" : "decreases"}. The steps therefore end up @{up ? "below" : "above"} the solution, and the approximation is too @{up ? "low" : "high"}.
        takeaway: In a slope field, the way the segments turn along a solution tells you the direction of Euler's error.
      - id: unknown-initial-value
        title: Working back from an Euler result
        skill: 2
        kind: chain
        variants:
          - {p: 4, E: 10}
          - {p: 8, E: 20}
          - {p: 12, E: -6}
        let:
          K: (E - p / 4) / 2.25
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = @{p}x + y$ with $f(0) = k$. Euler's method, starting at $x = 0$ with step size $\tfrac12$, gives $f(1) \approx @{E}$. What is $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: K}
          wrong:
            - value: E / 2
              why: That takes a single step of size 1, which gives $2k$.
            - value: (E - p / 4) / 2
              why: That uses $y = k$ in the second slope. By then the height is $\tfrac32 k$.
            - value: E / 2.25
              why: That keeps $x = 0$ in the second slope, which loses the term $@{p}x$.
        verify: 'near(iterate(f(y, j) = y + 0.5*(p*(j - 1)/2 + y), answer, 2), E)'
        steps:
          - title: Take one step with the unknown height
            text: |
              At $(0, k)$ the slope is $k$.
              $$y_1 = k + \tfrac12 k = \tfrac32 k$$
          - title: Take the next step from there
            text: |
              At $x = \tfrac12$ the slope is $@{p / 2} + \tfrac32 k$.
              $$\begin{aligned} y_2 &= \tfrac32 k + \tfrac12\left(@{p / 2} + \tfrac32 k\right) \\ &= \tfrac94 k + @{p / 4} \end{aligned}$$
          - title: Match the stated result
            text: |
              Set $y_2$ equal to $@{E}$ and solve.
              $$k = \tfrac49(@{E} - @{p / 4}) = @{K}$$
        takeaway: Euler's steps work just as well with a letter, and they leave an equation to solve for it.
      - id: estimate-and-direction
        title: An Euler estimate and its direction
        skill: 3
        kind: chain
        variants:
          - {p: 8, b: 4}
          - {p: -8, b: -4}
          - {p: 12, b: 8}
        let:
          y1: 1.5 * b
          m2: y1 - p / 2
          y2: y1 + m2 / 2
          S: b - p
        prompt: |
          The function $f$ satisfies $\dfrac{dy}{dx} = y @{term(-p, "x")}$ and $f(0) = @{b}$. No solution of this equation changes concavity. What does Euler's method with two equal steps give for $f(1)$?
        choice:
          show: '$@{it[1]}$, which is @{it[2] > 0 ? "less" : "greater"} than $f(1)$'
          right: {value: '[y2, sign(S)]'}
          wrong:
            - value: '[y2, -sign(S)]'
              why: |
                That judges by the sign of the slope. The error depends on the second derivative, and $f''(0) = @{S}$.
            - value: '[2.25 * b, sign(S)]'
              why: That leaves $x$ at 0 when finding the second slope. It has moved on to 0.5.
            - value: '[2.25 * b, -sign(S)]'
              why: That loses the $x$ term in both the second slope and the second derivative.
        verify: 'near(answer[1], iterate(f(y, j) = y + 0.5*(y - p*(j - 1)/2), b, 2)) and answer[2] == sign(ode(g(t, y) = y - p*t, 0, b, 1) - answer[1])'
        steps:
          - title: Take two steps of one half
            text: |
              The slope at $(0, @{b})$ is $@{b}$, so
              $$y_1 = @{b} + 0.5(@{b}) = @{y1}$$
              The slope at $(0.5, @{y1})$ is $@{y1} @{signed(-p / 2)} = @{m2}$, so
              $$y_2 = @{y1} + 0.5(@{m2}) = @{y2}$$
          - title: Find the concavity where each step begins
            text: |
              Differentiate the equation.
              $$y'' = y' @{signed(-p)}$$
              This is $@{S}$ at the start of one step and $@{m2 - p}$ at the start of the other. The solutions there are concave @{S > 0 ? "up" : "down"}.
          - title: Decide on which side the steps land
            text: |
              Tangents lie @{S > 0 ? "below" : "above"} such curves, so both steps err in that direction. The estimate $@{y2}$ is @{S > 0 ? "less" : "greater"} than $f(1)$.
        takeaway: Differentiate the differential equation to learn whether an Euler estimate is high or low.
      - id: size-of-euler-error
        title: Euler's method against the exact solution
        skill: 3
        kind: chain
        variants:
          - {k: 1}
          - {k: 3}
          - {k: -1}
        let:
          y2: 1 - k / 4
          F: 2 / (2 + k)
        prompt: |
          Let $y = f(x)$ solve $\dfrac{dy}{dx} = @{coef(-k, "xy^2")}$ with $f(0) = 1$. Let $E$ be the approximation of $f(1)$ by Euler's method with two equal steps. What is $E - f(1)$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: y2 - F}
          wrong:
            - value: F - y2
              why: That is $f(1) - E$, which reverses whether the estimate is high or low.
            - value: 1 - F
              why: That keeps the starting slope of 0 for both steps, so the estimate stays at 1.
            - value: 1 - k / 2 - F
              why: That adds the whole second slope to $y$ without multiplying it by the step size.
        verify: 'near(answer, iterate(f(y, j) = y - 0.5*k*(j - 1)/2*y^2, 1, 2) - ode(g(t, y) = -k*t*y^2, 0, 1, 1), 1e-4)'
        steps:
          - title: Carry out the two Euler steps
            text: |
              The slope at $(0, 1)$ is 0, so one step reaches $(\tfrac12, 1)$. The slope there is $@{frac(-k, 2)}$.
              $$E = 1 + \frac12\left(@{frac(-k, 2)}\right) = @{frac(y2)}$$
          - title: Separate the variables for the exact solution
            text: |
              Divide by $y^2$ and integrate both sides.
              $$-\frac{1}{y} = @{frac(-k, 2)}x^2 + C$$
              The point $(0, 1)$ gives $C = -1$. At $x = 1$, then, $1/y = @{frac(1 + k / 2)}$, and $f(1) = @{frac(F)}$.
          - title: Subtract the true value
            text: |
              The sign shows that Euler's method @{y2 > F ? "overestimates" : "underestimates"} here.
              $$@{frac(y2)} - @{frac(F)} = @{frac(y2 - F)}$$
        takeaway: When an equation is separable, its exact solution gives both the size and the sign of Euler's error.
  - id: reading-logistic-models
    title: Reading a Logistic Model
    cards:
      - title: Growth with a ceiling
        text: |
          With $k > 0$, the logistic equation is
          $$\frac{dP}{dt} = kP\left(1 - \frac{P}{L}\right)$$
          The rate is zero at $P = 0$ and at the **carrying capacity** $L$. Every solution that starts positive approaches $L$, rising from below or falling from above.

          The equation may be in disguise. Factoring $dP/dt = 2P - 0.02P^2$ as $2P(1 - P/100)$ shows that $L = 100$.
        figures:
          - alt: One solution rises in an S shape from 5 toward 100 and is steepest at 50. Another falls from 140 toward 100.
            plot: |
              x 0..4 "t" step=1
              y 0..150 "P" step=50
              axes height=150
              hline 100
              fn 100/(1 + 19*exp(-2*x)) blue
              fn 100/(1 - 2/7*exp(-2*x)) orange
              point log(19)/2,50 "steepest" below-right
      - title: Fastest at half the capacity
        text: |
          As a function of $P$, the rate is a downward parabola with zeros at 0 and $L$. Its peak lies halfway, so growth is fastest when $P = L/2$. The solution is concave up below that level and concave down between it and $L$.

          For $dP/dt = 2P(1 - P/100)$, growth is fastest at $P = 50$, where the rate is $2(50)(0.5) = 50$. Read carefully whether a question wants the population, the rate or the time.
    problems:
      - id: capacity-from-expanded-form
        title: The long-run size of a herd
        skill: 5
        variants:
          - {a: 0.4, D: 2000, P0: 150}
          - {a: 0.3, D: 4000, P0: 1500}
          - {a: 0.6, D: 1500, P0: 200}
        prompt: |
          The size of an elk herd after $t$ years satisfies
          $$\frac{dP}{dt} = @{a}P - \frac{P^2}{@{D}}$$
          If $P(0) = @{P0}$, what is $\lim_{t \to \infty} P(t)$?
        choice:
          show: '$@{fix(it, 0)}$'
          right: {value: a * D}
          wrong:
            - value: D
              why: That reads the denominator as the capacity without first factoring out $@{a}P$.
            - value: a * D / 2
              why: That is half the capacity, the level where the rate formula peaks. The herd does not settle there.
            - value: '0'
              why: That is the limit of the rate $dP/dt$, not of the population.
        verify: 'abs(answer - ode(f(t, y) = a*y - y^2/D, 0, P0, 80)) < 1'
        steps:
          - title: Factor the rate into logistic form
            text: |
              Take out $@{a}P$, using $@{a} \times @{D} = @{fix(a * D, 0)}$.
              $$\frac{dP}{dt} = @{a}P\left(1 - \frac{P}{@{fix(a * D, 0)}}\right)$$
          - title: Find the levels where nothing changes
            text: |
              The rate is zero at $P = 0$ and $P = @{fix(a * D, 0)}$. It is positive between them and negative above.
          - title: Follow the herd from its starting size
            text: |
              At @{P0} the rate is @{P0 < a * D ? "positive" : "negative"}, so the herd @{P0 < a * D ? "grows" : "shrinks"} toward @{fix(a * D, 0)} and never crosses it.
        takeaway: The carrying capacity is the positive population that makes the growth rate zero.
      - id: four-starting-populations
        title: Four starting populations
        skill: 5
        variants:
          - {L: 600, k: 0.002}
          - {L: 900, k: 0.001}
        prompt: |
          A population satisfies $\dfrac{dP}{dt} = @{k}P(@{L} - P)$. Match each starting value to the graph of $P$ for $t > 0$.
        match:
          - left: $P(0) = @{L / 6}$
            right: Rises, with an inflection point
            why: It starts below half the capacity and must pass through that level.
          - left: $P(0) = @{2 * L / 3}$
            right: Rises, always concave down
            why: It starts past the level of fastest growth, so its growth only slows.
          - left: $P(0) = @{L}$
            right: Stays level
            why: The rate is zero at the carrying capacity.
          - left: $P(0) = @{4 * L / 3}$
            right: Falls, always concave up
            why: Above the capacity the rate is negative, and it rises toward zero.
        steps:
          - title: Use the sign of the rate for direction
            text: |
              The factor $@{L} - P$ makes the rate positive below @{L}, zero at @{L} and negative above it.
          - title: Differentiate for the concavity
            text: |
              By the chain rule,
              $$P'' = @{k}(@{L} - 2P)\,P'$$
              The factor in parentheses changes sign at $P = @{L / 2}$.
          - title: Combine the two signs in each band
            text: |
              Below @{L / 2}, both factors are positive, so the graph starts concave up and later switches. From @{L / 2} to @{L} their signs differ, so it is concave down. Above @{L} both are negative, so it is concave up.
        takeaway: A logistic solution has an inflection point ahead of it only if it starts below half the carrying capacity.
      - id: greatest-growth-rate
        title: The greatest rate of spread
        skill: 6
        kind: chain
        variants:
          - {k: 0.2, a: 3, D: 400}
          - {k: 0.1, a: 4, D: 500}
          - {k: 0.15, a: 2, D: 800}
        let:
          L: a * D
        prompt: |
          The number of students who have heard a rumor after $t$ hours satisfies
          $$\frac{dN}{dt} = @{k}N\left(@{a} - \frac{N}{@{D}}\right)$$
          with $N(0) = 20$. What is the greatest rate at which the rumor spreads?
        number:
          answer: round(k * L * a / 4, 6)
          unit: students/h
          slips:
            - value: L / 2
              why: That is how many have heard it when it spreads fastest. The question asks for the rate then.
            - value: k * D / 2 * (a - 0.5)
              why: That takes @{D} as the capacity. The factor in parentheses is zero at $N = @{L}$.
        verify: 'R(n) = k*n*(a - n/D); near(answer, R(argmax(R, 20, 5000)))'
        steps:
          - title: Find where the spreading would stop
            text: |
              The factor in parentheses starts with @{a}, not 1, so solve for its zero.
              $$N = @{a} \times @{D} = @{L}$$
          - title: Find the level of fastest growth
            text: |
              The rate is a parabola in $N$ with zeros at 0 and @{L}, so it peaks at $N = @{L / 2}$. Starting from 20, the rumor does reach that level.
          - title: Evaluate the rate at that level
            text: |
              In students per hour,
              $$@{k}(@{L / 2})(@{a} - @{a / 2}) = @{round(k * L * a / 4, 6)}$$
        takeaway: To get the greatest logistic rate, put half the carrying capacity back into the differential equation.
      - id: time-of-fastest-growth
        title: When a culture grows fastest
        skill: 6
        kind: chain
        variants:
          - {A: 1800, c: 3, r: 5, T: 4}
          - {A: 2400, c: 2, r: 11, T: 5}
          - {A: 3200, c: 4, r: 7, T: 2}
        prompt: |
          The mass of a yeast culture, in milligrams after $t$ hours, follows the logistic function
          $$M(t) = \frac{@{A}}{@{c} + @{c * r}e^{-t/@{T}}}$$
          At what time $t$ is the mass growing fastest?
        choice:
          show: '$@{frac(it[1])}\ln @{it[2]}$'
          right: {value: '[T, r]'}
          wrong:
            - value: '[T, c*r]'
              why: That sets the exponential term equal to 1, which is right only when the denominator starts with 1.
            - value: '[1/T, r]'
              why: That divides by @{T} in solving $t/@{T} = \ln @{r}$, where it should multiply.
            - value: '[T, 2]'
              why: That is when the exponential has halved. It is the mass that must reach half of its limit.
        verify: 'M(t) = A/(c + c*r*exp(-t/T)); near(answer[1]*log(answer[2]), argmax(g(t) = M(t + 0.01) - M(t - 0.01), 0, 40), 1e-3)'
        steps:
          - title: Find the carrying capacity from the formula
            text: |
              As $t \to \infty$ the exponential vanishes, so the mass approaches $@{A}/@{c} = @{A / c}$ mg.
          - title: Set the mass to the level of fastest growth
            text: |
              A logistic function is steepest at half its limit, @{A / c / 2} mg. The denominator must then be twice its final value.
              $$@{c} + @{c * r}e^{-t/@{T}} = @{2 * c}$$
          - title: Solve for the time
            text: |
              Isolate the exponential and take logarithms.
              $$e^{-t/@{T}} = \frac{1}{@{r}} \quad\Rightarrow\quad t = @{T}\ln @{r}$$
        takeaway: Setting a logistic function equal to half its limit finds its steepest moment with no differentiation.
      - id: harvested-lake
        title: A fish stock under harvesting
        skill: 5
        kind: chain
        variants:
          - {k: 0.5, L: 8000, h: 0.2}
          - {k: 0.4, L: 6000, h: 0.1}
          - {k: 0.8, L: 4000, h: 0.3}
        let:
          M: round(L * (1 - h / k))
        prompt: |
          A lake starts with @{L / 4} fish. With fishing allowed, the number after $t$ years satisfies
          $$\frac{dF}{dt} = @{k}F\left(1 - \frac{F}{@{L}}\right) - @{h}F$$
          What number does $F$ approach in the long run?
        choice:
          show: '$@{fix(it, 0)}$'
          right: {value: M}
          wrong:
            - value: L
              why: That is the capacity without fishing. At that size, natural growth is zero while fishing still removes fish.
            - value: L * (1 - h)
              why: That takes @{pct(h)} off the capacity once. Fishing is a continuing rate that natural growth has to balance.
            - value: L * h / k
              why: That is the amount by which fishing lowers the long-run level, not the level itself.
        verify: 'abs(answer - ode(f(t, y) = k*y*(1 - y/L) - h*y, 0, L/4, 80)) < 1'
        steps:
          - title: Collect the terms into one product
            text: |
              Both terms contain $F$, so factor it out. The constants combine as $@{k} - @{h} = @{fix(k - h, 1)}$.
              $$\frac{dF}{dt} = F\left(@{fix(k - h, 1)} - \frac{@{k}F}{@{L}}\right)$$
              This is again a logistic equation.
          - title: Find its positive equilibrium
            text: |
              The factor in parentheses is zero when
              $$F = \frac{@{fix(k - h, 1)} \times @{L}}{@{k}} = @{M}$$
          - title: Check that the stock moves toward it
            text: |
              The rate is positive from the starting size of @{L / 4} all the way up to @{M}, so $F$ rises to that level.
        takeaway: Harvesting in proportion to a population leaves it logistic, with a lower carrying capacity, as long as it can still grow.
      - id: peak-from-two-rates
        title: Fastest growth from two observations
        skill: 6
        kind: chain
        variants:
          - {A: 100, B: 300, p: 45, q: 105}
          - {A: 200, B: 400, p: 60, q: 100}
          - {A: 100, B: 200, p: 35, q: 60}
        let:
          u: p / A
          w: q / B
          s: round((u - w) / (B - A), 8)
          L: round(B + w / s)
        prompt: |
          A colony of seabirds grows logistically. It grows at @{p} birds per year when it has @{A} birds, and at @{q} birds per year when it has @{B}. How many birds does it have when it is growing fastest?
        choice:
          show: '$@{it}$'
          right: {value: L / 2}
          wrong:
            - value: L
              why: That is the carrying capacity, where growth stops.
            - value: (A + B) / 2
              why: That is midway between the two observations. It would be the peak only if their rates were equal.
            - value: (A + L) / 2
              why: That is halfway from @{A} to the capacity. The rate peaks halfway from zero to the capacity.
        verify: 'R(n) = p*n*(n - B)/(A*(A - B)) + q*n*(n - A)/(B*(B - A)); near(answer, argmax(R, 0, 4000), 1e-4)'
        steps:
          - title: Find the growth per bird at each size
            text: |
              In $dP/dt = kP(L - P)$, dividing by $P$ leaves a linear expression.
              $$\begin{aligned} k(L - @{A}) &= \frac{@{p}}{@{A}} = @{u} \\ k(L - @{B}) &= \frac{@{q}}{@{B}} = @{w} \end{aligned}$$
          - title: Solve for the two constants
            text: |
              Subtracting gives $@{B - A}k = @{round(u - w, 6)}$, so $k = @{s}$. Then the second equation gives
              $$L = @{B} + \frac{@{w}}{@{s}} = @{L}$$
          - title: Locate the peak of the rate
            text: |
              The rate is zero at 0 and at @{L} birds, and greatest midway, at @{L / 2} birds.
        takeaway: Logistic growth per individual falls linearly with the population, so two observations determine the model.
  - id: building-and-solving
    title: Building and Solving Models
    cards:
      - title: From words to a logistic equation
        text: |
          "Jointly proportional to $A$ and $B$" means a constant times their **product**. If news spreads among 50 people at a rate jointly proportional to the number $y$ who know it and the number who do not,
          $$\frac{dy}{dt} = ky(50 - y)$$
          One known rate fixes $k$. If the rate is 8 people per day when $y = 10$, then $8 = k(10)(40)$, so $k = 0.02$.
      - title: Separate, integrate, then fix the constant
        text: |
          Move the $y$ factors to the side with $dy$ and the rest to the other side. Each side may need its own technique. For $dy/dx = y\ln x$ with $y(1) = 1$, the right side takes parts:
          $$\begin{aligned} \int \frac{dy}{y} &= \int \ln x\,dx \\ \ln|y| &= x\ln x - x + C \end{aligned}$$
          The initial value gives $C = 1$. Find $C$ before solving for $y$, and use the initial value again to choose the sign of a root or an absolute value.
      - title: Partial fractions solve the logistic equation
        text: |
          Separating $dy/dt = ky(L - y)$ puts two linear factors in a denominator, and
          $$\frac{L}{y(L - y)} = \frac{1}{y} + \frac{1}{L - y}$$
          The second fraction integrates to $-\ln(L - y)$, because its inside has derivative $-1$. For a population between 0 and $L$, this gives
          $$\ln\frac{y}{L - y} = kLt + C$$
          So it is the **ratio** of the population to the remaining room that grows exponentially.
    problems:
      - id: equation-from-births-and-deaths
        title: A model from births and deaths
        skill: 4
        variants:
          - {a: 200, B: 60, M: 12}
          - {a: 100, B: 40, M: 5}
          - {a: 300, B: 60, M: 15}
        let:
          k: B / a
          L: a * B / M
        prompt: |
          On an island, deer are born at a rate proportional to the population $P$, and die at a rate proportional to $P^2$. When there are @{a} deer, the rates are @{B} births and @{M} deaths per year. Which expression is $dP/dt$?
        choice:
          show: '$@{it[1]}P\left(1 - \frac{P}{@{it[2]}}\right)$'
          right: {value: '[k, L]'}
          wrong:
            - value: '[(B - M)/a, L]'
              why: That builds the constant from the net growth, so the deaths are subtracted twice.
            - value: '[k, B/M]'
              why: That finds the death constant by dividing @{M} by @{a}. Deaths go with the square of the population.
            - value: '[k, a]'
              why: That makes @{a} the carrying capacity, though births still exceed deaths at that size.
        verify: 'R(n) = answer[1]*n*(1 - n/answer[2]); near(R(a), B - M) and near(R(2*a), 2*B - 4*M)'
        steps:
          - title: Write the net rate with two constants
            text: |
              The population changes by births minus deaths, and each has its own constant of proportionality.
              $$\frac{dP}{dt} = bP - cP^2$$
          - title: Find each constant from its own measurement
            text: |
              At $P = @{a}$, the terms are @{B} and @{M}.
              $$b = \frac{@{B}}{@{a}} = @{k}$$
              $$c = \frac{@{M}}{@{a}^2} = @{frac(M, a^2)}$$
          - title: Factor into logistic form
            text: |
              Taking out $bP$ leaves $1 - P/L$, where the capacity is $L = b/c = @{L}$.
              $$\frac{dP}{dt} = @{k}P\left(1 - \frac{P}{@{L}}\right)$$
        takeaway: Growth proportional to $P$, less losses proportional to $P^2$, is logistic growth.
      - id: deriving-logistic-solution
        title: Solving a logistic equation in order
        skill: 1
        variants:
          - {L: 5}
          - {L: 8}
        prompt: |
          These lines solve $\dfrac{dy}{dt} = y(@{L} - y)$ for $0 < y < @{L}$. Order them so that each comes directly from the one before.
        order:
          - text: $\frac{dy}{y(@{L} - y)} = dt$
            why: The variables must be separated before either side can be integrated.
          - text: $\left(\frac{1}{y} + \frac{1}{@{L} - y}\right)dy = @{L}\,dt$
            why: This multiplies the separated equation by @{L} and splits its fraction.
          - text: $\ln y - \ln(@{L} - y) = @{L}t + C$
            why: Each partial fraction integrates to a logarithm.
          - text: $\frac{y}{@{L} - y} = Ae^{@{L}t}$
            why: This exponentiates the difference of logarithms, with $A = e^C$.
          - text: $y = \frac{@{L}Ae^{@{L}t}}{1 + Ae^{@{L}t}}$
            why: Clearing the fraction and collecting the $y$ terms isolates $y$.
        steps:
          - title: Get the equation ready to integrate
            text: |
              Divide by $y(@{L} - y)$ to separate the variables. Then multiply by @{L}, because
              $$\frac{@{L}}{y(@{L} - y)} = \frac{1}{y} + \frac{1}{@{L} - y}$$
          - title: Integrate and undo the logarithms
            text: |
              The inner derivative of $@{L} - y$ gives its logarithm a minus sign, so the two combine into a quotient.
              $$\ln\frac{y}{@{L} - y} = @{L}t + C$$
              Exponentiating turns the added $C$ into a factor $A$.
          - title: Isolate y
            text: |
              Multiply by $@{L} - y$ and gather the $y$ terms before dividing.
              $$y(1 + Ae^{@{L}t}) = @{L}Ae^{@{L}t}$$
        takeaway: The logistic formula is just separation of variables with partial fractions.
      - id: equation-from-peak-growth
        title: A model from its fastest growth
        skill: 4
        kind: chain
        variants:
          - {m: 300, r: 60}
          - {m: 400, r: 40}
          - {m: 250, r: 75}
        prompt: |
          A logistic population of rabbits grows fastest when there are @{m} rabbits, and it is then growing at @{r} rabbits per month. Which expression is $dP/dt$?
        choice:
          show: '$@{it[1]}P\left(1 - \frac{P}{@{it[2]}}\right)$'
          right: {value: '[2*r/m, 2*m]'}
          wrong:
            - value: '[r/m, 2*m]'
              why: That forgets that the factor in parentheses is only $\tfrac12$ at $P = @{m}$, so it gives half the stated rate.
            - value: '[r/m, m]'
              why: That makes @{m} the carrying capacity, where the growth would be zero.
            - value: '[2*r/m, m/2]'
              why: That halves @{m} to get the capacity. It is @{m} that is half of the capacity.
        verify: 'R(n) = answer[1]*n*(1 - n/answer[2]); near(argmax(R, 0, 2000), m, 1e-4) and near(R(m), r)'
        steps:
          - title: Find the carrying capacity
            text: |
              Logistic growth is fastest at half the capacity, so $L = 2(@{m}) = @{2 * m}$.
              $$\frac{dP}{dt} = kP\left(1 - \frac{P}{@{2 * m}}\right)$$
          - title: Use the rate at the peak
            text: |
              At $P = @{m}$ the factor in parentheses equals $\tfrac12$.
              $$@{r} = k \cdot @{m} \cdot \tfrac12$$
          - title: Solve for the growth constant
            text: |
              It comes out as twice the growth per rabbit at the peak.
              $$k = \frac{2(@{r})}{@{m}} = @{2 * r / m}$$
        takeaway: The place of fastest growth gives the capacity, and the rate there gives the constant.
      - id: separable-with-parts
        title: A separable equation with an exponential
        skill: 1
        kind: chain
        variants:
          - {k: 2, b: 3}
          - {k: 3, b: 4}
          - {k: 4, b: 5}
        prompt: |
          Which function solves this initial value problem?
          $$\frac{dy}{dx} = \frac{@{k}xe^x}{y}, \quad y(0) = -@{b}$$
        choice:
          show: '$y = @{it[1] < 0 ? "-" : ""}\sqrt{@{it[2]}(x @{signed(it[3])})e^x + @{it[4]}}$'
          right: {value: '[-1, 2*k, -1, b^2 + 2*k]'}
          wrong:
            - value: '[1, 2*k, -1, b^2 + 2*k]'
              why: That takes the positive root, so it passes through $(0, @{b})$.
            - value: '[-1, 2*k, 1, b^2 - 2*k]'
              why: That uses $(x + 1)e^x$, which is the derivative of $xe^x$. Parts subtracts the second integral.
            - value: '[-1, k, -1, b^2 + k]'
              why: That integrates $y$ as $y^2$, without the factor $\tfrac12$.
        verify: 'near(answer[1]*sqrt(answer[2]*(1.5 + answer[3])*exp(1.5) + answer[4]), ode(f(t, y) = k*t*exp(t)/y, 0, -b, 1.5), 1e-4)'
        steps:
          - title: Separate and integrate
            text: |
              We get $y\,dy = @{k}xe^x\,dx$. By parts, $xe^x$ has the antiderivative $xe^x - e^x$.
              $$\frac{y^2}{2} = @{k}(x - 1)e^x + C$$
          - title: Use the initial value
            text: |
              Double both sides. At $(0, -@{b})$ this says $@{b^2} = -@{2 * k} + 2C$, so
              $$y^2 = @{2 * k}(x - 1)e^x + @{b^2 + 2 * k}$$
          - title: Choose the root that fits
            text: |
              The solution starts negative and cannot cross $y = 0$, where the equation is undefined.
              $$y = -\sqrt{@{2 * k}(x - 1)e^x + @{b^2 + 2 * k}}$$
        takeaway: The initial value is used twice, once for the constant and once for the sign of the root.
      - id: limit-of-separable-solution
        title: Where a solution levels off
        skill: 1
        kind: chain
        variants:
          - {c: 2, b: 6}
          - {c: 3, b: 8}
          - {c: 4, b: 10}
        prompt: |
          For $x > 0$, let $y = f(x)$ be the solution of
          $$\frac{dy}{dx} = \frac{@{c}y}{x^2 + @{c}x}$$
          with $f(1) = @{b}$. What is $\lim_{x \to \infty} f(x)$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: b * (1 + c)}
          wrong:
            - value: b + 1 - 1 / (1 + c)
              why: That adds the constant after exponentiating. A constant added to a logarithm becomes a factor.
            - value: b / (1 + c)
              why: That swaps the signs of the partial fractions, which makes $f$ fall although its slope is positive.
            - value: Infinity
              text: $\infty$
              why: That adds the two logarithms. They are subtracted, so their growth cancels.
        verify: 'abs(answer - b*exp(integrate(g(t) = c/(t^2 + c*t), 1, Infinity))) < 0.01'
        steps:
          - title: Separate, and split the fraction in x
            text: |
              The denominator factors as $x(x + @{c})$, and partial fractions give
              $$\frac{dy}{y} = \left(\frac{1}{x} - \frac{1}{x + @{c}}\right)dx$$
          - title: Integrate and exponentiate
            text: |
              The added constant becomes a factor $A$.
              $$\begin{aligned} \ln y &= \ln\frac{x}{x + @{c}} + C \\ y &= \frac{Ax}{x + @{c}} \end{aligned}$$
          - title: Fix the constant and take the limit
            text: |
              From $f(1) = @{b}$ we get $A/@{1 + c} = @{b}$, so $A = @{b * (1 + c)}$. As $x \to \infty$ the fraction $x/(x + @{c})$ approaches 1, so $f(x) \to @{b * (1 + c)}$.
        takeaway: After integrating to $\ln y$, the constant of integration multiplies the solution.
      - id: time-to-reach-level
        title: How long logistic growth takes
        skill: 1
        kind: chain
        variants:
          - {L: 10, D: 20, a: 2, b: 6}
          - {L: 8, D: 24, a: 1, b: 6}
          - {L: 6, D: 30, a: 1, b: 4}
        let:
          u: a / (L - a)
          w: b / (L - b)
        prompt: |
          The area $y$ of a pond covered by duckweed, in acres after $t$ weeks, satisfies
          $$\frac{dy}{dt} = \frac{y(@{L} - y)}{@{D}}$$
          If $y(0) = @{a}$, after how many weeks is $y = @{b}$?
        choice:
          show: '$@{it[1]}\ln @{frac(it[2])}$'
          right: {value: '[D/L, w/u]'}
          wrong:
            - value: '[D, w/u]'
              why: That splits the fraction without the factor $1/@{L}$ that both partial fractions carry.
            - value: '[D/L, b/a]'
              why: That is the time for exponential growth. It ignores the slowing as the pond fills.
            - value: '[D/L, b*(L - b)/(a*(L - a))]'
              why: That integrates $1/(@{L} - y)$ as $+\ln(@{L} - y)$. The inner derivative makes it negative.
        verify: 'near(ode(f(t, y) = y*(L - y)/D, 0, a, answer[1]*log(answer[2])), b, 1e-4)'
        steps:
          - title: Separate and use partial fractions
            text: |
              Divide by $y(@{L} - y)$, and multiply by @{L} so that the fraction splits cleanly.
              $$\left(\frac{1}{y} + \frac{1}{@{L} - y}\right)dy = \frac{dt}{@{D / L}}$$
          - title: Integrate and find the constant
            text: |
              The second logarithm is subtracted.
              $$\ln\frac{y}{@{L} - y} = \frac{t}{@{D / L}} + C$$
              At $t = 0$ we have $y = @{a}$, so $C = \ln @{frac(u)}$.
          - title: Put in the target area
            text: |
              There is no need to solve for $y$. At $y = @{b}$ the ratio is $@{frac(w)}$.
              $$\begin{aligned} t &= @{D / L}\left(\ln @{frac(w)} - \ln @{frac(u)}\right) \\ &= @{D / L}\ln @{frac(w / u)} \end{aligned}$$
        takeaway: To find a time in a logistic model, stop at the logarithmic form of the solution.
