skills:
  - Turn a statement about a rate into a differential equation
  - Test whether a function solves a differential equation
  - Match a slope field with its equation or a solution curve
  - Separate variables to find a general solution
  - Use an initial condition to find a particular solution and its domain
  - Solve exponential growth and decay models in context
lessons:
  - id: writing-and-checking
    title: Writing and Checking Equations
    cards:
      - title: From words to a rate equation
        text: |
          A **differential equation** says how a quantity's rate of change depends on the quantity or on time. "Proportional to" means a constant $k$ times something. "Inversely proportional to" means $k$ divided by it.

          Suppose that ice thickens at a rate inversely proportional to its thickness $h$. Then
          $$\frac{dh}{dt} = \frac{k}{h}$$
          One measurement fixes $k$. If 4 cm of ice grows at 0.5 cm per day, then $k = 2$.
      - title: Build the rate from its causes
        text: |
          When something is both added and removed, its rate of change is the rate in minus the rate out. Every term must have the same units.

          A lake is stocked with 200 fish a year, and fish are lost at a yearly rate of one tenth of the population $P$. So
          $$\frac{dP}{dt} = 200 - 0.1P$$
          If a cause depends on some other quantity, such as an area or a concentration, rewrite it in terms of the unknown.
      - title: Check a solution by substituting
        text: |
          A **solution** is a function that makes the equation true for every $x$ in an interval. To test one, find its derivatives and substitute.

          Does $y = \sin(3x)$ solve $y'' + 9y = 0$? Its second derivative is $-9\sin(3x)$, which cancels $9y$ for every $x$, so it does.

          If the candidate has unknown constants, substitute anyway, and choose them so that like terms agree on the two sides.
    problems:
      - id: four-rate-statements
        title: Four statements about a rate
        skill: 1
        prompt: |
          A quantity $y$ changes with time $t$, and $k$ is a constant. Match each description of its **rate of change** to an equation.
        match:
          - left: Proportional to the amount
            right: $dy/dt = ky$
            why: The amount is $y$, and it is multiplied by a constant.
          - left: Proportional to the time elapsed
            right: $dy/dt = kt$
            why: The rate follows the clock, however much is present.
          - left: Inversely proportional to the amount
            right: $y\,dy/dt = k$
            why: Dividing by $y$ shows that the rate is $k/y$.
          - left: Proportional to the amount squared
            right: $y^{-2}\,dy/dt = k$
            why: Multiplying by $y^2$ shows that the rate is $ky^2$.
        steps:
          - title: Get the rate alone in every equation
            text: |
              The descriptions are about $dy/dt$, so rearrange the two equations that hide it.
              $$y\frac{dy}{dt} = k \quad\Rightarrow\quad \frac{dy}{dt} = \frac{k}{y}$$
              $$y^{-2}\frac{dy}{dt} = k \quad\Rightarrow\quad \frac{dy}{dt} = ky^2$$
          - title: Read what multiplies or divides the constant
            text: |
              In $ky$, $kt$ and $ky^2$, the rate is proportional to the amount, the time and the amount squared. In $k/y$, doubling the amount halves the rate, which is inverse proportion.
        takeaway: Solve for the derivative before you read what a differential equation says.
      - id: spreading-news
        title: The rate at which news spreads
        skill: 1
        variants:
          - {M: 1000, A: 100, r: 18, B: 400}
          - {M: 600, A: 100, r: 25, B: 300}
          - {M: 800, A: 200, r: 60, B: 700}
        let:
          k: r / (A * (M - A))
        prompt: |
          In a school of @{M} students, news spreads at a rate proportional to the product of the number who have heard it and the number who have not. When @{A} have heard it, it spreads at @{r} students per hour. How fast does it spread when @{B} have heard it?
        number:
          answer: k * B * (M - B)
          unit: students/h
          slips:
            - value: r * B / A
              why: That makes the rate proportional only to those who have heard. The pool of students left to tell has shrunk.
            - value: r * (M - B) / (M - A)
              why: That makes the rate proportional only to those who have not heard. There are also more students passing it on.
        verify: near(answer / r, (B / A) * ((M - B) / (M - A)))
        steps:
          - title: Write the statement as an equation
            text: |
              If $N$ students have heard the news, then $@{M} - N$ have not.
              $$\frac{dN}{dt} = kN(@{M} - N)$$
          - title: Use the measured rate to find the constant
            text: |
              At $N = @{A}$ the left side is @{r}.
              $$k = \frac{@{r}}{@{A} \cdot @{M - A}} = @{k}$$
          - title: Evaluate the rate at the new count
            text: |
              The equation gives the rate directly, so there is no need to solve for $N(t)$. In students per hour,
              $$@{k} \cdot @{B} \cdot @{M - B} = @{k * B * (M - B)}$$
        takeaway: One measured rate fixes the constant of proportionality, and the equation then gives the rate at any amount.
      - id: which-function-solves
        title: Picking out a solution
        skill: 2
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        prompt: |
          For $x > 0$, which function is a solution of this differential equation?
          $$xy' - @{n}y = x^@{n}$$
        choice:
          right:
            value: '"x^n*log(x)"'
            text: $y = x^@{n}\ln x$
          wrong:
            - value: '"x^n"'
              text: $y = x^@{n}$
              why: That copies the right side. Substituting it makes the left side 0.
            - value: '"x^(n + 1)/(n + 1)"'
              text: $y = x^@{n + 1}/@{n + 1}$
              why: That only integrates the right side, which solves $y' = x^@{n}$ and ignores the rest of the left side.
            - value: '"x^n + log(x)"'
              text: $y = x^@{n} + \ln x$
              why: Its left side is $1 - @{n}\ln x$, which agrees with the right side at $x = 1$ only. A solution must work for every $x$.
        verify: 'Y(t) = at(answer, {x: t, n: n}); sameFn(L(x) = x*slope(Y, x) - n*Y(x), R(x) = x^n, 1, 3)'
        steps:
          - title: See what a plain power does
            text: |
              For $y = x^@{n}$, the term $xy'$ is $@{n}x^@{n}$, which exactly cancels $@{n}y$. We need a function whose derivative has one more term, so try the product.
          - title: Differentiate that candidate
            text: |
              For $y = x^@{n}\ln x$, the product rule gives
              $$y' = @{n}x^@{n - 1}\ln x + x^@{n - 1}$$
          - title: Substitute it into the left side
            text: |
              Multiply $y'$ by $x$ and subtract $@{n}y$. The logarithms cancel.
              $$@{n}x^@{n}\ln x + x^@{n} - @{n}x^@{n}\ln x = x^@{n}$$
              That is the right side, for every $x > 0$.
        takeaway: You can confirm a solution by substituting it, even when you could not solve the equation.
      - id: melting-cube
        title: An equation for a melting cube
        skill: 1
        kind: chain
        prompt: |
          A block of ice stays a cube as it melts. Its volume $V$ decreases at a rate proportional to its surface area. With $k$ a positive constant, which equation describes $V$?
        choice:
          right: $dV/dt = -kV^{2/3}$
          wrong:
            - text: $dV/dt = -kV^{3/2}$
              why: That turns the exponent over. It is the volume that goes with area to the power $3/2$.
            - text: $dV/dt = -kV^{1/3}$
              why: That makes the rate proportional to the length of an edge. Area needs the edge squared.
            - text: $dV/dt = -kV^{2}$
              why: That squares the volume to get an area. It is the edge that must be squared.
        steps:
          - title: Translate the sentence as it stands
            text: |
              Let $S$ be the surface area. The volume decreases, so with a positive constant $c$,
              $$\frac{dV}{dt} = -cS$$
          - title: Express the area through the volume
            text: |
              A cube of volume $V$ has edge $V^{1/3}$, and it has six square faces.
              $$S = 6\left(V^{1/3}\right)^2 = 6V^{2/3}$$
          - title: Merge the constants
            text: |
              The product $6c$ is just another positive constant, which we may call $k$.
              $$\frac{dV}{dt} = -kV^{2/3}$$
        takeaway: Rewrite every changing quantity in terms of the unknown, and let the constant absorb fixed factors.
      - id: exponential-trial
        title: Exponentials that solve an equation
        skill: 2
        kind: chain
        variants:
          - {r: -2, s: 5}
          - {r: -5, s: 3}
          - {r: -6, s: 2}
        let:
          p: -r - s
          q: r * s
        prompt: |
          What are all values of $k$ for which $y = e^{kx}$ is a solution of this equation?
          $$y'' @{signed(p)}y' @{signed(q)}y = 0$$
        choice:
          right:
            value: '[r, s]'
            text: $@{r}$ and $@{s}$
          wrong:
            - value: '[-s, -r]'
              text: $@{-s}$ and $@{-r}$
              why: That reads the roots from the factors without changing their signs.
            - value: '[s]'
              text: $@{s}$ only
              why: An exponential is always positive, but its exponent need not be. The decaying one works too.
            - value: '[-q / (1 + p)]'
              text: $@{frac(-q, 1 + p)}$ only
              why: That takes $y''$ to be $ke^{kx}$. Each differentiation brings down another $k$.
        verify: 'ok(k) = abs(slope(f(t) = exp(k*t), 0, 2) - (r + s)*slope(g(t) = exp(k*t), 0) + r*s) < 0.01; count(filter(answer, ok)) == countOf(ok, -8, 8)'
        steps:
          - title: Differentiate the candidate twice
            text: |
              The chain rule brings down a factor of $k$ each time.
              $$y' = ke^{kx}, \quad y'' = k^2e^{kx}$$
          - title: Substitute and factor out the exponential
            text: |
              All three terms contain $e^{kx}$.
              $$e^{kx}(@{poly([1, p, q], "k")}) = 0$$
          - title: Decide which factor can vanish
            text: |
              The exponential is never 0, so the quadratic must be.
              $$@{factor(r, "k")}@{factor(s, "k")} = 0$$
              Both $k = @{r}$ and $k = @{s}$ give solutions.
        takeaway: Substituting an exponential turns this kind of differential equation into an algebraic one.
      - id: salt-in-a-tank
        title: An equation for salt in a tank
        skill: 1
        kind: chain
        variants:
          - {V: 200, r: 5, c: 3}
          - {V: 300, r: 6, c: 4}
          - {V: 120, r: 4, c: 7}
        prompt: |
          A tank holds @{V} L of well-stirred brine. Brine with @{c} g of salt per liter flows in at @{r} L/min, and the mixture drains at @{r} L/min. Which equation describes $S$, the grams of salt in the tank after $t$ minutes?
        choice:
          right:
            value: '[c * r, r / V]'
            text: $dS/dt = @{c * r} - S/@{V / r}$
          wrong:
            - value: '[c * r, 1 / V]'
              text: $dS/dt = @{c * r} - S/@{V}$
              why: That removes the salt in one liter each minute, but @{r} liters drain each minute.
            - value: '[c * r, r]'
              text: $dS/dt = @{c * r} - @{r}S$
              why: That treats $S$ as the salt in each liter. It is the salt in all @{V} liters.
            - value: '[c, r / V]'
              text: $dS/dt = @{c} - S/@{V / r}$
              why: That uses the incoming concentration as a rate. Grams per liter must be multiplied by liters per minute.
        verify: 'h = 0.001; after(S) = S*(V - r*h)/V + c*r*h; near(answer[1] - answer[2]*50, (after(50) - 50)/h)'
        steps:
          - title: Find the rate at which salt enters
            text: |
              Grams per liter times liters per minute gives grams per minute.
              $$@{c} \cdot @{r} = @{c * r}\ \text{g/min}$$
          - title: Find the rate at which salt leaves
            text: |
              The flows are equal, so the volume stays at @{V} L. Each liter holds $S/@{V}$ grams, and @{r} liters leave each minute.
              $$\frac{S}{@{V}} \cdot @{r} = \frac{S}{@{V / r}}\ \text{g/min}$$
          - title: Subtract, and test the result
            text: |
              The net rate is what enters minus what leaves.
              $$\frac{dS}{dt} = @{c * r} - \frac{S}{@{V / r}}$$
              It is 0 at $S = @{c * V}$, when the tank is as salty as the inflow, just as it should be.
        takeaway: Each flow carries a substance at a rate equal to its concentration times its flow rate.
      - id: straight-line-solution
        title: The solution that is a straight line
        skill: 2
        kind: chain
        variants:
          - {p: 8, q: 2}
          - {p: 18, q: -3}
          - {p: -12, q: 2}
        let:
          m: -p / q
        prompt: |
          Exactly one linear function is a solution of this differential equation. Which is it?
          $$\frac{dy}{dx} = @{p}x @{term(q, "y")}$$
        choice:
          show: $y = @{poly(it)}$
          right: {value: '[m, m / q]'}
          wrong:
            - value: '[m, 0]'
              why: That makes the right side 0, but the left side is this line's slope, $@{m}$.
            - value: '[m, m]'
              why: That sets the intercept equal to the slope. The equation multiplies the intercept by $@{q}$.
            - value: '[-m, -m / q]'
              why: That has the wrong sign for the slope, so the $x$ terms on the right double in place of canceling.
        verify: near(ode(f(t, y) = p*t + q*y, 0, answer[2], 0.7), 0.7*answer[1] + answer[2], 1e-4)
        steps:
          - title: Substitute a general line
            text: |
              If $y = mx + b$, then $dy/dx = m$. Put both into the equation and group the terms.
              $$m = (@{p} @{term(q, "m")})x @{term(q, "b")}$$
          - title: Make the x terms agree
            text: |
              This must hold for every $x$, and the left side has no $x$ in it.
              $$@{p} @{term(q, "m")} = 0, \quad m = @{m}$$
          - title: Make the constants agree
            text: |
              What remains is $@{m} = @{q}b$, so $b = @{m / q}$. The solution is $y = @{poly([m, m / q])}$.
        takeaway: An equation that holds for every x must match term by term, which gives one condition for each constant.
  - id: slope-fields-and-separation
    title: Slope Fields and Separation
    cards:
      - title: A map of slopes
        text: |
          A **slope field** draws a short segment with slope $dy/dx$ at each point. A solution curve follows the segments, as the curve here does for $dy/dx = x + y$.

          To match a field to an equation, find where the segments are horizontal. Here that is along $y = -x$. Then check the signs on each side. If the slopes repeat along every row, they depend only on $y$, and a horizontal row is a constant solution.
        figures:
          - alt: A slope field with horizontal segments along y = -x. A solution curve falls to the origin and then rises steeply.
            plot: |
              x -3..3 "x" step=1
              y -3..3 "y" step=1
              axes equal nogrid
              slopes x + y step=0.5
              fn exp(x) - x - 1 orange
      - title: Separate the variables
        text: |
          If $dy/dx$ is a function of $x$ **times** a function of $y$, move every $y$ to the side with $dy$ and integrate. You may need to factor first. For $dy/dx = 2x/y^2$,
          $$\begin{aligned} y^2\,dy &= 2x\,dx \\ y^3/3 &= x^2 + C_1 \\ y &= \sqrt[3]{3x^2 + C} \end{aligned}$$
          Add the constant at the moment you integrate. It goes through all the later algebra, so it cannot simply be attached at the end.
      - title: A constant in an exponent becomes a factor
        text: |
          Separating $dy/dx = y\sin x$ gives $\ln|y| = -\cos x + C_1$. To solve for $y$, exponentiate both sides, which turns that sum into a product.
          $$|y| = e^{C_1}e^{-\cos x}$$
          So $y = Ce^{-\cos x}$, where the new constant $C$ may have either sign. The choice $C = 0$ restores the constant solution $y = 0$, which was lost when we divided by $y$.
    problems:
      - id: separation-in-order
        title: The stages of separating variables
        skill: 4
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Put these lines in order to solve this equation, so that each comes directly from the one before.
          $$\frac{dy}{dx} = @{k}(1 + y^2)\cos x$$
        order:
          - text: $\frac{dy}{1 + y^2} = @{k}\cos x\,dx$
            why: Each variable must be on its own side before anything is integrated.
          - text: $\int \frac{dy}{1 + y^2} = \int @{k}\cos x\,dx$
            why: The separated sides can each be integrated in their own variable.
          - text: $\arctan y = @{k}\sin x + C$
            why: Evaluating the two integrals brings in the constant.
          - text: $y = \tan(@{k}\sin x + C)$
            why: Taking the tangent undoes the arctangent, with the constant still inside.
        steps:
          - title: Give each variable its own side
            text: |
              Divide by $1 + y^2$, which is never 0, and multiply by $dx$.
              $$\frac{dy}{1 + y^2} = @{k}\cos x\,dx$$
          - title: Integrate both sides
            text: |
              The left side is the derivative of an arctangent. One constant is enough for both integrals.
              $$\arctan y = @{k}\sin x + C$$
          - title: Undo the function around y
            text: |
              The tangent acts on the whole right side.
              $$y = \tan(@{k}\sin x + C)$$
        takeaway: Separate, integrate with a constant, and only then solve for the function.
      - id: long-run-from-a-field
        title: Long-run behavior from a slope field
        skill: 3
        variants:
          - {stable: 3, unstable: -1, y0: 0}
          - {stable: -1, unstable: 2, y0: 1}
          - {stable: 2, unstable: -2, y0: -1}
        let:
          up: stable > unstable
        prompt: |
          The figure shows the slope field of a differential equation. If $y = f(x)$ is the solution with $f(0) = @{y0}$, what is $\lim_{x \to \infty} f(x)$?
        figures:
          - alt: 'The segments are horizontal along y = @{min(stable, unstable)} and y = @{max(stable, unstable)}. They slope @{up ? "up" : "down"} between those rows and @{up ? "down" : "up"} outside them.'
            plot: |
              x 0..7 "x" step=1
              y -3..4 "y" step=1
              axes equal nogrid
              slopes @{up ? 0.5 : -0.5}*(y - (@{unstable}))*((@{stable}) - y) step=0.5
        number:
          answer: stable
          slips:
            - value: unstable
              why: That is the nearest horizontal row, but the segments lead away from it as $x$ increases.
            - value: y0
              why: That is the starting height. The segments there are not horizontal, so the solution does not stay.
        verify: near(answer, ode(f(t, y) = 0.5*sign(stable - unstable)*(y - unstable)*(stable - y), 0, y0, 20), 1e-4)
        steps:
          - title: Find the constant solutions
            text: |
              The segments are horizontal all along $y = @{unstable}$ and $y = @{stable}$. Our solution starts between these two lines.
          - title: Follow the segments from the starting point
            text: |
              At $(0, @{y0})$, and everywhere else between the lines, the slopes are @{up ? "positive" : "negative"}. So the curve keeps @{up ? "rising" : "falling"} as $x$ increases.
          - title: See where it levels off
            text: |
              The segments flatten as the curve nears $y = @{stable}$, so it approaches that line without crossing it. The limit is $@{stable}$.
        takeaway: A solution approaches the constant solution that its slopes point toward, which need not be the nearest one.
      - id: where-the-constant-goes
        title: A general solution with an exponential in y
        skill: 4
        variants:
          - {k: 2, p: 6}
          - {k: 3, p: 12}
          - {k: 4, p: 8}
        prompt: |
          With $C$ an arbitrary constant, what is the general solution of this equation?
          $$\frac{dy}{dx} = @{p}e^{@{k}x - y}$$
        choice:
          right:
            value: '"log(p/k*exp(k*x) + C)"'
            text: $y = \ln(@{p / k}e^{@{k}x} + C)$
          wrong:
            - value: '"log(p/k*exp(k*x)) + C"'
              text: $y = \ln(@{p / k}e^{@{k}x}) + C$
              why: That attaches the constant after taking the logarithm. It arrives when you integrate, so it belongs inside.
            - value: '"-log(C - p/k*exp(k*x))"'
              text: $y = -\ln(C - @{p / k}e^{@{k}x})$
              why: That moves $e^{-y}$ to the left unchanged. Dividing by it gives $e^y$.
            - value: '"log(p*k*exp(k*x) + C)"'
              text: $y = \ln(@{p * k}e^{@{k}x} + C)$
              why: That multiplies by @{k} when integrating $e^{@{k}x}$. Integration divides by it.
        verify: 'Y(t) = at(answer, {x: t, k: k, p: p, C: 20}); near(slope(Y, -0.5), p*exp(-0.5*k - Y(-0.5)))'
        steps:
          - title: Split the exponential to separate the variables
            text: |
              A difference in the exponent is a product, $e^{@{k}x}e^{-y}$. Multiply both sides by $e^y$.
              $$e^y\,dy = @{p}e^{@{k}x}\,dx$$
          - title: Integrate each side
            text: |
              On the right, divide by the @{k} in the exponent. The constant enters now.
              $$e^y = @{p / k}e^{@{k}x} + C$$
          - title: Take the logarithm of the whole side
            text: |
              The logarithm of a sum does not split, so $C$ stays inside.
              $$y = \ln(@{p / k}e^{@{k}x} + C)$$
        takeaway: The constant of integration goes through every later step, so it often ends up inside a function.
      - id: curve-that-fits-a-field
        title: A solution that fits a slope field
        skill: 3
        prompt: |
          Which function could be a solution of the differential equation whose slope field is shown?
        figures:
          - alt: The segments are horizontal along both axes. They slope up in the second and fourth quadrants and down in the first and third, growing steeper away from the axes.
            plot: |
              x -3..3 "x" step=1
              y -3..3 "y" step=1
              axes equal nogrid
              slopes -x*y step=0.5
        choice:
          right: $y = 2e^{-x^2/2}$
          wrong:
            - text: $y = 2 - x^2/2$
              why: That fits the peak at $x = 0$, but it plunges through the $x$-axis, where the field is horizontal.
            - text: $y = 2e^{-x/2}$
              why: That looks only at the right half. This function also falls for $x < 0$, where the field rises above the axis.
            - text: $y = 2 + x^2/2$
              why: That has a horizontal tangent in the right place, but it rises in the first quadrant, where the field falls.
        steps:
          - title: Start from a point that the candidates share
            text: |
              All four pass through $(0, 2)$. The field rises to the left of that point and falls to the right, so the solution has a peak there. That rules out $2e^{-x/2}$ and $2 + x^2/2$.
          - title: Follow the field down toward the axis
            text: |
              The segments flatten as $y$ nears 0, and they are horizontal on the axis. The solution must level off there, not cut across.
          - title: Compare the remaining shapes
            text: |
              The parabola $2 - x^2/2$ crosses the axis at $x = 2$ with slope $-2$. The bell curve $2e^{-x^2/2}$ flattens toward the axis on both sides, as the field does.
        takeaway: A solution must follow the field along its whole length, so test more than one region.
      - id: factor-then-separate
        title: An equation that must be factored
        skill: 4
        kind: chain
        variants:
          - {p: 4, c: 3}
          - {p: 6, c: 2}
          - {p: 8, c: 5}
        prompt: |
          Which family gives all solutions of $\dfrac{dy}{dx} = @{p}xy + @{p * c}x$, where $C$ is any constant?
        choice:
          right:
            value: '"C*exp(p*x^2/2) - c"'
            text: $y = Ce^{@{p / 2}x^2} - @{c}$
          wrong:
            - value: '"exp(p*x^2/2) + C"'
              text: $y = e^{@{p / 2}x^2} + C$
              why: That exponentiates a sum term by term. A constant added in the exponent becomes a factor.
            - value: '"C*exp(p*x^2) - c"'
              text: $y = Ce^{@{p}x^2} - @{c}$
              why: That treats $@{p}x$ as a fixed growth constant and multiplies it by $x$. It must be integrated, which gives $@{p / 2}x^2$.
            - value: '"C*exp(p*x^2/2) + p*c*x^2/2"'
              text: $y = Ce^{@{p / 2}x^2} + @{p * c / 2}x^2$
              why: That solves for each term on the right separately and adds. The extra piece changes $y$, and so changes $@{p}xy$ too.
        verify: 'Y(t) = at(answer, {x: t, c: c, p: p, C: 2}); near(ode(f(t, y) = p*t*y + p*c*t, 0, Y(0), 0.8), Y(0.8), 1e-4)'
        steps:
          - title: Write the right side as a product
            text: |
              A sum cannot be separated, but these terms share the factor $@{p}x$, which leaves $y + @{c}$.
              $$\frac{dy}{y + @{c}} = @{p}x\,dx$$
          - title: Integrate the separated equation
            text: |
              The left side gives a logarithm and the right side gives a power.
              $$\ln|y + @{c}| = @{p / 2}x^2 + C_1$$
          - title: Exponentiate and isolate y
            text: |
              The factor $e^{C_1}$ and the sign from the absolute value merge into one constant.
              $$y = Ce^{@{p / 2}x^2} - @{c}$$
              With $C = 0$, this also covers the constant solution $y = -@{c}$.
        takeaway: If the right side is a sum, try factoring it into an x part times a y part.
      - id: equation-of-a-field
        title: The equation behind a slope field
        skill: 3
        kind: chain
        variants:
          - {rule: 'x*(y - 1)', key: odd, flat: 'x = 0 and y = 1', signs: 'up to the upper right and lower left of (0, 1), and down in the other two regions'}
          - {rule: 'x^2*(y - 1)', key: even, flat: 'x = 0 and y = 1', signs: 'up above y = 1 and down below it, on both sides of the y-axis'}
          - {rule: 'y*(x - 1)', key: swapped, flat: 'x = 1 and y = 0', signs: 'up to the upper right and lower left of (1, 0), and down in the other two regions'}
        let:
          a: 'key == "swapped" ? 1 : 0'
        prompt: |
          Which differential equation has this slope field?
        figures:
          - alt: The segments are horizontal along @{flat}. They slope @{signs}.
            plot: |
              x -3..3 "x" step=1
              y -3..3 "y" step=1
              axes equal nogrid
              slopes @{rule} step=0.5
        choice:
          pick: key
          options:
            - id: odd
              text: $dy/dx = xy - x$
              why: '@{key == "even" ? "That has its horizontal segments in the right places, but its slopes would change sign across the vertical axis." : "That mixes up the two coordinates. Its horizontal segments would lie on the vertical axis and at height 1."}'
            - id: even
              text: $dy/dx = x^2y - x^2$
              why: A factor of $x^2$ gives the same sign on the left as on the right. This field falls at $(-1, 2)$ and rises at $(2, 2)$.
            - id: swapped
              text: $dy/dx = xy - y$
              why: That factors as $y(x - 1)$, which is 0 along $x = 1$. The field is horizontal along $y = 1$ instead.
            - id: flipped
              text: $dy/dx = x - xy$
              why: That gives the slope $-2$ at $(2, 2)$, where the field rises. Always test a sign as well as the zeros.
        steps:
          - title: Find the lines of horizontal segments
            text: |
              The slope is 0 along $x = @{a}$ and along $y = @{1 - a}$. The right side must vanish on both lines.
          - title: Factor the candidates to see their zeros
            text: |
              The expression $y(x - 1)$ vanishes on $x = 1$ and $y = 0$. The expressions $x(y - 1)$, $x^2(y - 1)$ and $x(1 - y)$ all vanish on $x = 0$ and $y = 1$.
          - title: Test the signs at two points
            text: |
              The field rises at $(2, 2)$ and @{key == "even" ? "rises" : "falls"} at $(-1, 2)$. Only $@{key == "odd" ? "xy - x" : (key == "even" ? "x^2y - x^2" : "xy - y")}$ has those signs along with the right zeros. Its values there are $@{at(rule, {x: 2, y: 2})}$ and $@{at(rule, {x: -1, y: 2})}$.
        takeaway: Match a slope field by its horizontal segments first, and break ties with the sign at a test point.
  - id: particular-solutions
    title: Particular Solutions and Growth
    cards:
      - title: One point picks one solution
        text: |
          An **initial condition** fixes the constant. If you take a square root, it also fixes the sign.

          A particular solution lives on **one open interval** that contains the initial $x$. The interval ends wherever the solution or the equation becomes undefined.

          For $dy/dx = y^2$ with $y(0) = 1$, separating gives $-1/y = x + C$, and $C = -1$. So $y = 1/(1 - x)$. Its domain is $x < 1$, since it cannot continue across the asymptote.
      - title: Exponential growth and decay
        text: |
          When a quantity changes at a rate proportional to itself,
          $$\frac{dy}{dt} = ky \quad\Rightarrow\quad y = y_0e^{kt}$$
          Here $y_0$ is the amount at $t = 0$, and $k$ is negative for decay. Equal times multiply the amount by equal **factors**.

          If a population triples in 5 years, then $e^{5k} = 3$, so $k = (\ln 3)/5$. In 10 years it grows ninefold.
      - title: Approaching a fixed level
        text: |
          Sometimes the rate is proportional to the **gap** between $y$ and a fixed level $A$. Then it is the gap that changes exponentially.
          $$\frac{dy}{dt} = k(y - A)$$
          $$y - A = (y_0 - A)e^{kt}$$
          A drink at 4 °C in a 24 °C room has a gap of 20 degrees. If the gap halves in an hour, the drink is at 14 °C after one hour and 19 °C after two.
    problems:
      - id: constant-from-percent-loss
        title: A decay constant from a percentage
        skill: 6
        variants:
          - {p: 20, T: 3}
          - {p: 30, T: 4}
          - {p: 40, T: 5}
        let:
          q: 1 - p / 100
        prompt: |
          The amount $y$ of a medicine in the blood satisfies $dy/dt = ky$, with $t$ in hours. The amount falls by @{p}% every @{T} hours. What is $k$?
        choice:
          right:
            value: log(q) / T
            text: $\dfrac{\ln @{q}}{@{T}}$
          wrong:
            - value: log(p / 100) / T
              text: $\dfrac{\ln @{p / 100}}{@{T}}$
              why: That leaves @{p}% of the medicine after @{T} hours. It is the part lost, and @{100 - p}% remains.
            - value: -p / 100 / T
              text: $-\dfrac{@{p / 100}}{@{T}}$
              why: That shares the loss equally among the hours, as in a linear model. Exponential decay calls for a logarithm.
            - value: -log(q) / T
              text: $-\dfrac{\ln @{q}}{@{T}}$
              why: The logarithm of @{q} is already negative, so another minus sign would make the amount grow.
        verify: near(ode(f(t, y) = answer*y, 0, 100, T), 100 - p, 1e-5)
        steps:
          - title: Write the solution of the equation
            text: |
              A rate proportional to the amount gives $y = y_0e^{kt}$, where $y_0$ is the starting amount.
          - title: Say how much remains after the given time
            text: |
              Losing @{p}% leaves $@{q}y_0$. The starting amount cancels from both sides.
              $$e^{@{T}k} = @{q}$$
          - title: Take logarithms
            text: |
              The exponent is $@{T}k = \ln @{q}$, so
              $$k = \frac{\ln @{q}}{@{T}} \approx @{fix(log(q) / T, 3)}$$
              The constant, in units of 1 per hour, is negative, as decay requires.
        takeaway: The exponential factor is the fraction that remains, not the fraction that is lost.
      - id: back-to-the-start
        title: A starting population from two later counts
        skill: 6
        variants:
          - {A: 600, g: 3}
          - {A: 900, g: 2}
          - {A: 1200, g: 1.5}
        let:
          B: A * g^2
        prompt: |
          A yeast culture grows at a rate proportional to its size. It has @{A} cells at $t = 3$ hours and @{B} cells at $t = 9$ hours. How many cells did it have at $t = 0$?
        number:
          answer: A / g
          unit: cells
          slips:
            - value: A / g^2
              why: That divides by the growth factor for 6 hours, but we go back only 3 hours.
            - value: A - (B - A) / 2
              why: That subtracts a fixed number of cells per hour. This culture changes by a fixed factor per hour.
        verify: 'k = log(A/abs(answer))/3; near(ode(f(t, y) = k*y, 0, answer, 9), A*g^2, 1e-5)'
        steps:
          - title: Compare the two counts by dividing
            text: |
              The size is $P = P_0e^{kt}$. In the ratio of two counts, the unknown $P_0$ cancels.
              $$e^{6k} = \frac{@{B}}{@{A}} = @{g^2}$$
          - title: Find the factor for three hours
            text: |
              Two 3-hour factors multiply to make the 6-hour factor, so take its square root.
              $$e^{3k} = \sqrt{@{g^2}} = @{g}$$
          - title: Go back to the start
            text: |
              The count at $t = 3$ is $P_0$ times that factor.
              $$P_0 = \frac{@{A}}{@{g}} = @{A / g}$$
        takeaway: In exponential growth, half the time means the square root of the growth factor.
      - id: value-of-a-particular-solution
        title: A value of a particular solution
        skill: 5
        variants:
          - {k: 4, r: 3, b: 2}
          - {k: 8, r: 4, b: 2}
          - {k: 4, r: 2, b: 3}
        let:
          c: r - k / 4
          Y: k * b^2 / 4 + c
        prompt: |
          Let $y = f(x)$ be the solution of $\dfrac{dy}{dx} = @{k}x\sqrt{y}$ with $f(1) = @{r^2}$. Find $f(@{b})$.
        number:
          answer: Y^2
          slips:
            - value: r^2 + k * r * (b^2 - 1) / 2
              why: That holds $\sqrt{y}$ at its starting value while integrating. It grows along with $y$.
            - value: (k * b^2 / 4)^2 + r^2 - (k / 4)^2
              why: That squares before adding the constant. The constant belongs inside the square.
            - value: Y
              why: That is $\sqrt{y}$. It still has to be squared.
        verify: near(answer, ode(f(t, y) = k*t*sqrt(y), 1, r^2, b), 1e-5)
        steps:
          - title: Separate and integrate
            text: |
              Dividing by the root gives $y^{-1/2}\,dy = @{k}x\,dx$. By the power rule,
              $$2\sqrt{y} = @{k / 2}x^2 + C$$
          - title: Fix the constant with the known point
            text: |
              Put in $x = 1$ and $y = @{r^2}$ before rearranging.
              $$C = 2\sqrt{@{r^2}} - @{k / 2} = @{2 * c}$$
          - title: Solve for y and evaluate
            text: |
              Halving and squaring gives $y = (@{poly([k / 4, 0, c])})^2$.
              $$f(@{b}) = (@{k * b^2 / 4} + @{c})^2 = @{Y^2}$$
        takeaway: Find the constant right after integrating, while the equation is still simple.
      - id: branch-and-domain
        title: Choosing a root and an interval
        skill: 5
        kind: chain
        variants:
          - {a: 5, b: 4, c: 3}
          - {a: 5, b: 3, c: 4}
          - {a: 10, b: 8, c: 6}
        prompt: |
          Which is the particular solution of $dy/dx = x/y$ with $y(@{a}) = -@{b}$, together with the largest open interval on which it is a solution?
        choice:
          right:
            value: '[-1, -c^2, c]'
            text: $y = -\sqrt{x^2 - @{c^2}}$ for $x > @{c}$
          wrong:
            - value: '[1, -c^2, c]'
              text: $y = \sqrt{x^2 - @{c^2}}$ for $x > @{c}$
              why: That takes the positive root out of habit. It passes through $(@{a}, @{b})$, not $(@{a}, -@{b})$.
            - value: '[-1, -c^2, a]'
              text: $y = -\sqrt{x^2 - @{c^2}}$ for $x > @{a}$
              why: That starts the domain at the initial point. A solution extends in both directions from there.
            - value: '[-1, b^2, 0]'
              text: $y = -\sqrt{x^2 + @{b^2}}$ for all $x$
              why: That applies the initial value at $x = 0$. It is given at $x = @{a}$.
        verify: 'near(answer[1]*sqrt((a + 1)^2 + answer[2]), ode(f(t, y) = t/y, a, -b, a + 1), 1e-5) and near(answer[3], ode(g(u, w) = u/w, -b, a, 0), 1e-5)'
        steps:
          - title: Separate, integrate and use the point
            text: |
              From $y\,dy = x\,dx$ we get $y^2 = x^2 + C$, and the initial condition gives
              $$C = (-@{b})^2 - @{a}^2 = -@{c^2}$$
          - title: Choose the sign of the root
            text: |
              Both roots satisfy the differential equation, but only the negative one equals $-@{b}$ at $x = @{a}$.
              $$y = -\sqrt{x^2 - @{c^2}}$$
          - title: Find the interval around the initial point
            text: |
              The root must be real, and the equation needs $y \ne 0$. So $x < -@{c}$ or $x > @{c}$. The piece that contains @{a} is $x > @{c}$.
        takeaway: An initial condition chooses the constant, the sign of a root and the interval.
      - id: cooling-time
        title: How long cooling takes
        skill: 6
        kind: chain
        variants:
          - {A: 20, H0: 100, H1: 60, T: 6, H2: 36}
          - {A: 25, H0: 115, H1: 55, T: 10, H2: 40}
          - {A: 20, H0: 160, H1: 90, T: 8, H2: 40}
        let:
          u: (H0 - A) / (H1 - A)
          w: (H0 - A) / (H2 - A)
        prompt: |
          A metal part cools in a room at @{A} °C. Its temperature $H$ satisfies $dH/dt = k(H - @{A})$, with $t$ in minutes. It starts at @{H0} °C and is at @{H1} °C when $t = @{T}$. At what time $t$ does it reach @{H2} °C?
        choice:
          right:
            value: T * log(w) / log(u)
            text: $\dfrac{@{T}\ln @{w}}{\ln @{u}}$
          wrong:
            - value: T * log(H0 / H2) / log(H0 / H1)
              text: $\dfrac{@{T}\ln(@{H0}/@{H2})}{\ln(@{H0}/@{H1})}$
              why: That lets the temperature itself decay toward 0. It is the gap above @{A} °C that decays.
            - value: T * log(u) / log(w)
              text: $\dfrac{@{T}\ln @{u}}{\ln @{w}}$
              why: That divides the logarithms the wrong way around, giving a time shorter than @{T} minutes.
            - value: T * log(w / u)
              text: $@{T}\ln @{w / u}$
              why: That turns a quotient of logarithms into the logarithm of a quotient, which is not a valid rule.
        verify: 'k = log((H1 - A)/(H0 - A))/T; rate(t, y) = k*(y - A); near(ode(rate, 0, H0, T), H1, 1e-5) and near(ode(rate, 0, H0, answer), H2, 1e-5)'
        steps:
          - title: Solve for the gap above room temperature
            text: |
              Separating gives $\ln(H - @{A}) = kt + C$. The gap starts at @{H0 - A} degrees, so
              $$H - @{A} = @{H0 - A}e^{kt}$$
          - title: Use the second reading to find k
            text: |
              At $t = @{T}$ the gap is @{H1 - A} degrees, which is $1/@{u}$ of its starting size.
              $$e^{@{T}k} = \frac{1}{@{u}}, \quad k = -\frac{\ln @{u}}{@{T}}$$
          - title: Find when the gap reaches its target
            text: |
              At @{H2} °C the gap is @{H2 - A} degrees, or $1/@{w}$ of its starting size. So $kt = -\ln @{w}$.
              $$t = \frac{@{T}\ln @{w}}{\ln @{u}} \approx @{fix(T * log(w) / log(u), 1)}\ \text{min}$$
        takeaway: In a cooling model, take ratios of the gaps from room temperature, never of the temperatures themselves.
      - id: interval-of-a-solution
        title: How far a solution extends
        skill: 5
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          What is the largest open interval on which the solution of this initial value problem is defined?
          $$\frac{dy}{dx} = \frac{y^2}{x}, \quad y(1) = \frac{1}{@{k}}$$
        choice:
          right:
            value: '[0, exp(k)]'
            text: $0 < x < e^@{k}$
          wrong:
            - value: '[0, 1e9]'
              text: $0 < x < \infty$
              why: That checks only where the equation and $\ln x$ are defined. The solution also has a vertical asymptote.
            - value: '[exp(-k), 1e9]'
              text: $e^{-@{k}} < x < \infty$
              why: That integrates $y^{-2}$ to $1/y$. The antiderivative is $-1/y$.
            - value: '[0, exp(1 / k)]'
              text: $0 < x < e^{1/@{k}}$
              why: That uses $y$ in place of $1/y$ when finding the constant. At the start, $1/y = @{k}$.
        verify: near(answer[2], ode(f(s, w) = w*exp(-s), -log(k), 1, 20), 1e-3)
        steps:
          - title: Separate and integrate
            text: |
              The equation fails at $x = 0$ and we start at $x = 1$, so $x$ stays positive. From $dy/y^2 = dx/x$,
              $$-\frac{1}{y} = \ln x + C$$
          - title: Find the particular solution
            text: |
              At $x = 1$ the logarithm is 0 and $1/y = @{k}$, so $C = -@{k}$.
              $$y = \frac{1}{@{k} - \ln x}$$
          - title: Move outward from the initial point
            text: |
              To the left of 1, nothing goes wrong until $x = 0$. To the right, the denominator reaches 0 when $\ln x = @{k}$, and $y$ grows without bound. So the interval is $0 < x < e^@{k}$.
        takeaway: A solution can blow up at a point where its differential equation looks harmless, so solve before stating the domain.
