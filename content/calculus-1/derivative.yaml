skills:
  - Find a derivative at a point from the limit definition
  - Read a derivative as a rate, with its units
  - Write the equation of a tangent line
  - Estimate a derivative from a table of measurements
  - Connect the graph of a function with the graph of its derivative
  - Recognize where a function has no derivative
lessons:
  - id: secants-to-tangents
    title: From Secants to Tangents
    cards:
      - title: The slope at a single point
        text: |
          A slope needs two points, so take the point at $x = a$ and a second one a step $h$ away. The line through them is a **secant**, and its slope is called the **difference quotient**.

          As $h$ shrinks, the secant settles onto the **tangent** line. The tangent's slope is the **derivative**:
          $$f'(a) = \lim_{h \to 0} \frac{f(a + h) - f(a)}{h}$$
        figures:
          - alt: A secant cuts a rising curve at a and at a + h. The tangent at a touches the curve there and is less steep than the secant.
            plot: |
              x 0..5 "x" bare
              y 0..7 "y" bare
              axes nogrid
              fn 1 + x^2/4 "f" at=0.4 above
              line 1.5,1.5625 4,5 "secant" dashed at=2.6 above-left
              fn 1.5625 + 0.75*(x - 1.5) "tangent" at=4 below-right
              point 1.5,1.5625
              point 4,5
              xtick 1.5 "a"
              xtick 4 "a + h"
      - title: Cancel h, then let it shrink
        text: |
          Putting $h = 0$ in at once gives $0/0$, which says nothing. Rewrite the quotient until $h$ cancels. For $f(x) = x^2$ at $x = 5$:
          $$\begin{aligned} \frac{(5 + h)^2 - 25}{h} &= \frac{10h + h^2}{h} \\ &= 10 + h \end{aligned}$$
          This approaches 10, so $f'(5) = 10$.

          The rewriting depends on the function. **Expand** a power. Put fractions over a **common denominator**. For a root, multiply the top and bottom by the **conjugate**, because
          $$(\sqrt{u} - c)(\sqrt{u} + c) = u - c^2$$
      - title: A point and a slope make a line
        text: |
          The tangent at $x = a$ shares two things with the curve: the height $f(a)$ and the slope $f'(a)$. In point-slope form,
          $$y - f(a) = f'(a)(x - a)$$
          For $f(x) = x^2$ at $x = 5$, the height is 25 and the slope is 10.
          $$\begin{aligned} y - 25 &= 10(x - 5) \\ y &= 10x - 25 \end{aligned}$$
          This also works backward. From a tangent's equation you can read the function's height and derivative at the point of contact.
    problems:
      - id: simplify-the-quotient
        title: Simplifying a difference quotient
        skill: 1
        variants:
          - {p: 2, q: 3, a: 1}
          - {p: 3, q: -5, a: 2}
          - {p: 4, q: -7, a: 3}
        let:
          fa: p * a^2 + q * a
          m: 2 * p * a + q
        prompt: |
          Let $f(x) = @{poly([p, q, 0])}$. The derivative $f'(@{a})$ is the limit, as $h \to 0$, of
          $$\frac{f(@{a} + h) - f(@{a})}{h}$$
          Which expression equals this quotient for every $h \ne 0$?
        choice:
          show: '$@{texCalc(it)}$'
          right: {value: '"(2*p*a + q) + p*h"'}
          wrong:
            - value: '"q + p*h"'
              why: That squares $@{a} + h$ term by term, which loses the middle term $@{2 * a}h$.
            - value: '"(2*a + q) + h"'
              why: That multiplies only the first term of the expanded square by @{p}. All three terms need the factor.
            - value: '"(2*p*a + q) + p*h^2"'
              why: That cancels $h$ from only one term on top. Dividing $@{p}h^2$ by $h$ leaves $@{p}h$.
        verify: 'f(t) = p*t^2 + q*t; sameFn(u(s) = at(answer, {h: s}), v(s) = (f(a + s) - f(a)) / s, 0.1, 3)'
        steps:
          - title: Expand the function at the shifted input
            text: |
              Every $x$ becomes $@{a} + h$. The square is $@{a^2} + @{2 * a}h + h^2$, and all of it is multiplied by @{p}.
              $$\begin{aligned} &@{p}(@{a} + h)^2 @{signed(q)}(@{a} + h) \\ &= @{p * a^2} + @{2 * p * a}h + @{p}h^2 @{signed(q * a)} @{term(q, "h")} \\ &= @{fa} + @{m}h + @{p}h^2 \end{aligned}$$
          - title: Subtract the starting height
            text: |
              The top of the quotient is the rise from
              $$f(@{a}) = @{p}(@{a})^2 @{signed(q)}(@{a}) = @{fa}$$
              Subtracting it removes the constant and leaves $@{m}h + @{p}h^2$.
          - title: Cancel the common factor
            text: |
              Both terms hold an $h$, and we may divide by it because $h \ne 0$.
              $$\frac{h(@{m} + @{p}h)}{h} = @{m} + @{p}h$$
              This is the secant's slope. Letting $h \to 0$ would now give $f'(@{a}) = @{m}$.
        takeaway: In a polynomial's difference quotient, the terms without $h$ always cancel, so a leftover constant on top signals a slip.
      - id: tangent-from-graph
        title: A tangent line read from a graph
        skill: 3
        variants:
          - {a: 2, b: 3, c: 4, d: 7, k: 0.8}
          - {a: 3, b: 2, c: 1, d: 6, k: 0.8}
          - {a: 3, b: 7, c: 1, d: 1, k: -1.5}
        let:
          m: (d - b) / (c - a)
        prompt: |
          The dashed line is tangent to the graph of $f$ at $P$, and it also passes through $Q$. What is its equation?
        figures:
          - alt: A dashed line touches the curve f at P, which is (@{a}, @{b}), and passes through Q, which is (@{c}, @{d}).
            plot: |
              x 0..6 "x" step=1
              y 0..9 "y" step=1
              axes height=210
              fn @{b} + (@{m})*(x - @{a}) + (@{k})*(x - @{a})^2 "f"
              line @{a},@{b} @{c},@{d} extend dashed orange
              point @{a},@{b} "P"
              point @{c},@{d} "Q"
        choice:
          show: '$y = @{poly([frac(it[1]), frac(it[2])])}$'
          right: {value: '[m, b - m*a]'}
          wrong:
            - value: '[m, b]'
              why: That uses the height of $P$ as the $y$-intercept, but $P$ lies at $x = @{a}$, not on the $y$-axis.
            - value: '[m, b + m*a]'
              why: That puts $x + @{a}$ into the point-slope form. That factor must be zero at $P$, so it is $x - @{a}$.
            - value: '[1/m, b - a/m]'
              why: That takes the slope as run over rise. The line passes through $P$ but misses $Q$.
        verify: near(answer[1] * a + answer[2], b) and near(answer[1] * c + answer[2], d)
        steps:
          - title: Get the slope from the two marked points
            text: |
              Both $P(@{a}, @{b})$ and $Q(@{c}, @{d})$ lie on the tangent, so their rise over run is the derivative at $P$.
              $$f'(@{a}) = \frac{@{d} - @{b}}{@{c} - @{a}} = @{m}$$
          - title: Anchor the line at the point of contact
            text: |
              Many lines have that slope. Point-slope form picks the one through $P$.
              $$y - @{b} = @{m}(x - @{a})$$
          - title: Solve for y
            text: |
              The slope multiplies both terms in the parentheses.
              $$\begin{aligned} y &= @{m}x @{signed(-m * a)} + @{b} \\ &= @{poly([m, b - m * a])} \end{aligned}$$
              At $x = @{c}$ this gives $@{m}(@{c}) @{signed(b - m * a)} = @{d}$, the height of $Q$.
        takeaway: A tangent line takes its slope from the derivative and its position from the point of contact.
      - id: reciprocal-derivation
        title: Differentiating a reciprocal from scratch
        skill: 1
        variants:
          - {k: 5, a: 2}
          - {k: 2, a: 3}
        prompt: |
          These moves find $f'(@{a})$ for $f(x) = @{k}/x$ from the limit definition. Put them in order, so that each acts on the result of the one before.
        order:
          - text: Write the rise $\frac{@{k}}{@{a} + h} - \frac{@{k}}{@{a}}$ over the run $h$
            why: The definition supplies the quotient that every other move rewrites.
          - text: Combine the two fractions into one
            why: The two fractions are the ones in the rise, and their numerators cannot be subtracted until they share a denominator.
          - text: Simplify the numerator to $-@{k}h$
            why: There is a single numerator to simplify only after the fractions are combined.
          - text: Cancel the common factor $h$
            why: The top shows a factor of $h$ only once its constants have dropped out.
          - text: Evaluate the limit by putting $h = 0$
            why: Until $h$ has been canceled, this substitution gives $0/0$.
        steps:
          - title: Start from the definition
            text: |
              The secant from $x = @{a}$ to $x = @{a} + h$ has slope
              $$\frac{1}{h}\left(\frac{@{k}}{@{a} + h} - \frac{@{k}}{@{a}}\right)$$
              The division by $h$ stops us from putting $h = 0$ yet.
          - title: Bring out the hidden factor
            text: |
              Over the common denominator $@{a}(@{a} + h)$, the constants in the rise drop out.
              $$\frac{@{k * a} - @{k}(@{a} + h)}{@{a}(@{a} + h)} = \frac{-@{k}h}{@{a}(@{a} + h)}$$
          - title: Divide by the run
            text: |
              A limit never uses $h = 0$ itself, so canceling is safe.
              $$\frac{-@{k}h}{@{a}(@{a} + h)h} = \frac{-@{k}}{@{a}(@{a} + h)}$$
          - title: Let the step shrink away
            text: |
              The denominator no longer approaches zero, so substitution works.
              $$f'(@{a}) = \frac{-@{k}}{@{a}(@{a} + 0)} = @{frac(-k, a^2)}$$
              The sign fits, since $@{k}/x$ falls as $x$ grows.
        takeaway: When the function is a fraction, a common denominator uncovers the $h$ that must cancel.
      - id: root-by-conjugate
        title: The slope of a square root
        skill: 1
        variants:
          - {k: 3, c: -2, a: 2}
          - {k: 4, c: 13, a: 3}
          - {k: 6, c: 4, a: 2}
        let:
          r: sqrt(k * a + c)
        prompt: |
          Let $f(x) = \sqrt{@{poly([k, c])}}$. Use the limit definition to find $f'(@{a})$ as a decimal.
        number:
          answer: k / (2 * r)
          slips:
            - value: k / r
              why: That keeps only one term of the conjugate. Both terms approach @{r}, so the denominator approaches @{2 * r}.
            - value: 1 / (2 * r)
              why: That adds only $h$ under the root. The whole input is multiplied by @{k}, so the inside grows by $@{k}h$.
            - value: r
              why: That is $f(@{a})$, the height of the graph. The derivative is its slope.
        verify: near(answer, slope(f(t) = sqrt(k*t + c), a))
        steps:
          - title: Set up the difference quotient
            text: |
              The starting height is $f(@{a}) = \sqrt{@{r^2}} = @{r}$. A step of $h$ makes the inside $@{k}(@{a} + h) @{signed(c)}$, so the secant's slope is
              $$\frac{\sqrt{@{r^2} + @{k}h} - @{r}}{h}$$
          - title: Clear the root from the top
            text: |
              The $h$ cannot cancel from inside a root. Multiply the top and bottom by the conjugate, $\sqrt{@{r^2} + @{k}h} + @{r}$, to make the top a difference of squares.
              $$\frac{(@{r^2} + @{k}h) - @{r^2}}{h\left(\sqrt{@{r^2} + @{k}h} + @{r}\right)}$$
          - title: Cancel and take the limit
            text: |
              The top is now just $@{k}h$. With $h$ canceled, the denominator no longer approaches zero.
              $$\begin{aligned} f'(@{a}) &= \lim_{h \to 0} \frac{@{k}}{\sqrt{@{r^2} + @{k}h} + @{r}} \\ &= \frac{@{k}}{@{r} + @{r}} = @{k / (2 * r)} \end{aligned}$$
        takeaway: Multiplying by the conjugate frees $h$ from a square root so that it can cancel.
      - id: tangent-to-cubic
        title: A tangent line to a cubic
        skill: 3
        kind: chain
        variants:
          - {q: -2, a: 2}
          - {q: 4, a: 1}
          - {q: -7, a: 2}
        let:
          fa: a^3 + q * a
          m: 3 * a^2 + q
        prompt: |
          Which is the equation of the tangent line to $f(x) = @{poly([1, 0, q, 0])}$ at $x = @{a}$?
        choice:
          show: '$y = @{texCalc(it)}$'
          right: {value: '"(3*a^2 + q)*x - 2*a^3"'}
          wrong:
            - value: '"(3*a^2 + q)*x + (a^3 + q*a)"'
              why: The slope is right, but this line has height $@{fa}$ at $x = 0$. It needs that height at $x = @{a}$.
            - value: '"q*x + a^3"'
              why: That cubes $@{a} + h$ term by term. Losing the $@{3 * a^2}h$ term leaves a slope of $@{q}$.
            - value: '"(a^3 + q*a)*x + (3*a^2 + q - (a^3 + q*a)*a)"'
              why: That swaps the two ingredients, using $f(@{a})$ as the slope and $f'(@{a})$ as the height.
            - value: '"(3*a^2 + q)*x - (3*a^2 + q)*a"'
              why: That stops at $y = @{m}(x - @{a})$ and leaves out the height of the point of contact.
        verify: f(t) = t^3 + q*t; near(at(answer, a), f(a)) and near(slope(answer, a), slope(f, a))
        steps:
          - title: Find the point of contact
            text: |
              The tangent touches the curve, so its height there comes from $f$ itself.
              $$f(@{a}) = @{a}^3 @{signed(q)}(@{a}) = @{fa}$$
          - title: Find the rise over a small step
            text: |
              Multiply out the cube, keeping all four terms.
              $$(@{a} + h)^3 = @{a^3} + @{3 * a^2}h + @{3 * a}h^2 + h^3$$
              The term $@{q}x$ contributes $@{q * a} @{term(q, "h")}$. Subtracting $f(@{a})$ removes the constants, so the rise is
              $$@{m}h + @{3 * a}h^2 + h^3$$
          - title: Turn the rise into a slope
            text: |
              Divide by the run $h$. Whatever still holds an $h$ vanishes in the limit.
              $$\begin{aligned} f'(@{a}) &= \lim_{h \to 0} (@{m} + @{3 * a}h + h^2) \\ &= @{m} \end{aligned}$$
          - title: Build the line
            text: |
              Start at the point $(@{a}, @{fa})$ and climb @{m} for each unit to its right.
              $$\begin{aligned} y &= @{fa} + @{m}(x - @{a}) \\ &= @{poly([m, fa - m * a])} \end{aligned}$$
        takeaway: A tangent needs two separate numbers, the height from $f$ and the slope from $f'$.
      - id: limit-in-disguise
        title: A limit from a known tangent
        skill: 1
        kind: chain
        variants:
          - {m: 4, c: -3, a: 2, k: 3}
          - {m: -2, c: 9, a: 3, k: 4}
          - {m: 3, c: 4, a: 1, k: 5}
        prompt: |
          The tangent line to the graph of $f$ at $x = @{a}$ is $y = @{poly([m, c])}$. Find
          $$\lim_{h \to 0} \frac{f(@{a} + @{k}h) - f(@{a} - h)}{h}$$
        number:
          answer: (k + 1) * m
          slips:
            - value: m
              why: That is $f'(@{a})$. Here the two inputs are $@{k + 1}h$ apart but the denominator is only $h$, so the quotient is not a plain slope.
            - value: (k - 1) * m
              why: That takes the gap between the inputs as $@{k}h - h$. They lie on opposite sides of @{a}, so the two steps add.
            - value: k * m
              why: That treats $f(@{a} - h)$ as $f(@{a})$. Their difference is small, but so is the $h$ that divides it.
        verify: f(t) = m*t + c + (t - a)^2; near(answer, limit(g(s) = (f(a + k*s) - f(a - s)) / s, 0))
        steps:
          - title: Read the derivative from the tangent
            text: |
              We have no formula for $f$, but its derivative at the point of contact is the tangent's slope, so $f'(@{a}) = @{m}$.
          - title: Split the quotient in two
            text: |
              The definition measures each rise from $f(@{a})$. Subtract and add that value on top, and the quotient becomes $A - B$, where
              $$A = \frac{f(@{a} + @{k}h) - f(@{a})}{h}$$
              $$B = \frac{f(@{a} - h) - f(@{a})}{h}$$
          - title: Make each denominator match its step
            text: |
              A quotient is a secant's slope only if it divides by the step actually taken. Those steps are $@{k}h$ and $-h$.
              $$A = @{k} \cdot \frac{f(@{a} + @{k}h) - f(@{a})}{@{k}h}$$
              $$B = -\frac{f(@{a} - h) - f(@{a})}{-h}$$
          - title: Let both steps shrink
            text: |
              Each fraction now approaches $f'(@{a})$, so $A - B$ approaches
              $$@{k}f'(@{a}) + f'(@{a}) = @{k + 1}(@{m}) = @{(k + 1) * m}$$
        takeaway: Before calling a limit a derivative, make its denominator equal the change in the input.
  - id: rates-and-tables
    title: Rates in the Real World
    cards:
      - title: Output units per input unit
        text: |
          A derivative is the limit of a change in output divided by a change in input, so its unit is **output units per input unit**. Its sign says whether the output is rising or falling.

          Let $L(t)$ be a candle's length in centimeters after $t$ hours. Then $L(2) = 15$ says how long it is at 2 hours, and $L'(2) = -3$ says that it is shrinking at 3 cm per hour **at that instant**. It says nothing about the hours before.
      - title: A rate predicts a small change
        text: |
          Over a short step a curve stays close to its tangent, so the change is about the rate times the step.
          $$f(a + h) \approx f(a) + f'(a)\,h$$
          The step must be in the input's own unit. The candle is 15 cm long and shrinking at 3 cm per hour. Twelve minutes is 0.2 hours, so 12 minutes later its length is about
          $$15 + (-3)(0.2) = 14.4\ \text{cm}$$
      - title: Slopes from a table
        text: |
          With only measurements, $h$ cannot shrink to zero, so use a short secant. The **central difference** joins the nearest readings on either side of the point.

          | Day | Height (cm) |
          |---|---|
          | 2 | 3 |
          | 4 | 6 |
          | 6 | 11 |

          On day 4 this seedling's growth rate, in cm per day, is about
          $$\frac{11 - 3}{6 - 2} = 2$$
          The one-sided secants give 1.5 before and 2.5 after. The slope is increasing, so one is too low and the other too high. At the end of a table, a one-sided secant is all you have.
        figures:
          - alt: A curve bends upward through (2, 3), (4, 6) and (6, 11). A dashed secant joins the outer points and is parallel to the tangent at the middle one.
            plot: |
              x 0..7 "Day" step=1
              y 0..12 "Height (cm)" step=3
              fn 2 + x^2/4 blue
              line 2,3 6,11 "secant" dashed orange at=3.6 above-left
              line 2.3,2.6 6.3,10.6 "tangent" green at=5 below-right
              point 2,3
              point 4,6
              point 6,11
    problems:
      - id: units-of-rates
        title: The units of four derivatives
        skill: 2
        prompt: |
          A truck's computer records distance in kilometers, time in hours and fuel used in liters. Match each function to the unit of its **derivative**.
        match:
          - left: Fuel used as a function of time
            right: L/h
            why: Liters come out and hours go in, so this is how fast the engine burns fuel.
          - left: Fuel used as a function of distance
            right: L/km
            why: Liters come out and kilometers go in, so this is the fuel that an extra kilometer costs.
          - left: Distance as a function of fuel used
            right: km/L
            why: Kilometers come out and liters go in, so this is how far an extra liter takes the truck.
          - left: Time as a function of distance
            right: h/km
            why: Hours come out and kilometers go in, so this is the truck's pace, the reciprocal of its speed.
        steps:
          - title: Decide which quantity is the input
            text: |
              In "fuel used as a function of time", time goes in and fuel comes out. The quantity after "function of" is the input each time.
          - title: Follow the units through the quotient
            text: |
              A difference quotient divides a change in output by a change in input, and taking a limit leaves the unit alone. So fuel against time gives L/h, and fuel against distance gives L/km.
          - title: Watch for reversed roles
            text: |
              Making distance the output and fuel the input turns L/km into km/L. Time can be an output too: against distance it gives h/km.
        takeaway: A derivative's unit is the output's unit over the input's, and the input need not be time.
      - id: cooling-statement
        title: What a negative derivative says
        skill: 2
        variants:
          - {t: 5, r: 3}
          - {t: 8, r: 2}
        prompt: |
          A bowl of soup has temperature $T(t)$, in °C, $t$ minutes after it is served. What does $T'(@{t}) = -@{r}$ tell you about the soup?
        choice:
          right: At @{t} minutes, it is cooling at @{r} °C per minute
          wrong:
            - text: At @{t} minutes, it is @{r} °C cooler than when served
              why: That is a total change, $T(@{t}) - T(0)$, measured in degrees. A derivative is in degrees per minute.
            - text: For @{t} minutes, it has cooled at @{r} °C per minute
              why: That stretches one instant's rate over the whole interval. The soup may have cooled much faster when it was hotter.
            - text: It is cooling by @{r} °C every @{t} minutes
              why: The @{t} says when the rate is measured. The rate itself is per single minute.
        steps:
          - title: Attach a unit to each number
            text: |
              The @{t} is an input, so it is a time in minutes. The $-@{r}$ is a change in temperature over a change in time, so it is in °C per minute.
          - title: Read the sign
            text: |
              A negative derivative means that the temperature falls as time goes on. The word "cooling" carries that minus sign.
          - title: Say when the rate applies
            text: |
              The derivative is the limit over ever shorter intervals at $t = @{t}$. So the soup is cooling at @{r} °C per minute at that instant, and its rate may differ at any other.
        takeaway: To put a derivative into words, say when, which direction, and how fast in output units per input unit.
      - id: central-difference
        title: A draining rate from readings
        skill: 4
        variants:
          - {d: 5, V: [400, 331, 270, 217, 172], n: 3}
          - {d: 2, V: [250, 212, 178, 146, 118], n: 2}
          - {d: 4, V: [600, 500, 410, 332, 262], n: 4}
        let:
          a: (n - 1) * d
          m: (V[n + 1] - V[n - 1]) / (2 * d)
        prompt: |
          The table shows the volume $V$ of water in a draining tank.

          | $t$ (min) | $V$ (L) |
          |---|---|
          | 0 | @{V[1]} |
          | @{d} | @{V[2]} |
          | @{2 * d} | @{V[3]} |
          | @{3 * d} | @{V[4]} |
          | @{4 * d} | @{V[5]} |

          Estimate $V'(@{a})$ with a central difference, using the nearest reading on each side.
        number:
          answer: m
          unit: L/min
          slips:
            - value: 2 * m
              why: That divides by one step of @{d} minutes, but the two readings are @{2 * d} minutes apart.
            - value: -m
              why: That subtracts the later volume from the earlier one. The volume is falling, so its derivative is negative.
            - value: (V[n + 1] - V[n]) / d
              why: That uses only the interval after $t = @{a}$. A central difference reaches to both sides.
        verify: c = lusolve([[1, -d, d^2], [1, 0, 0], [1, d, d^2]], [V[n - 1], V[n], V[n + 1]]); near(answer, c[2, 1])
        steps:
          - title: Pick the readings that surround the moment
            text: |
              A secant centered on $t = @{a}$ runs nearly parallel to the tangent there. Its ends are @{V[n - 1]} L at @{a - d} min and @{V[n + 1]} L at @{a + d} min.
          - title: Find the slope between them
            text: |
              Take later minus earlier on both the top and the bottom, so that the sign shows the loss of water.
              $$\begin{aligned} V'(@{a}) &\approx \frac{@{V[n + 1]} - @{V[n - 1]}}{@{a + d} - @{a - d}} \\ &= @{m}\ \text{L/min} \end{aligned}$$
          - title: Compare with the one-sided slopes
            text: |
              The intervals just before and just after give
              $$\frac{@{V[n]} - @{V[n - 1]}}{@{d}} = @{(V[n] - V[n - 1]) / d}\ \text{L/min}$$
              $$\frac{@{V[n + 1]} - @{V[n]}}{@{d}} = @{(V[n + 1] - V[n]) / d}\ \text{L/min}$$
              The flow is easing, and our estimate sits midway between them.
        takeaway: A central difference spans two steps of the table, so divide by the whole span.
      - id: pressure-on-a-climb
        title: Air pressure a little higher up
        skill: 2
        kind: chain
        variants:
          - {a: 2, P: 795, r: -98, s: 150}
          - {a: 3, P: 701, r: -89, s: 200}
          - {a: 4, P: 616, r: -80, s: 120}
        let:
          dz: s / 1000
        prompt: |
          On a mountain, the air pressure at an altitude of $z$ kilometers is $P(z)$ hectopascals (hPa), with $P(@{a}) = @{P}$ and $P'(@{a}) = @{r}$.

          A hiker at an altitude of @{a} km climbs @{s} m higher. What pressure does the tangent line predict there?
        number:
          answer: P + r * dz
          unit: hPa
          slips:
            - value: P + r
              why: That applies the drop for a whole kilometer. She climbs only @{dz} km.
            - value: P - r * dz
              why: That makes the pressure rise. A negative derivative means that it falls as she climbs.
            - value: r * dz
              why: That is only the change in pressure. It must be added to the @{P} hPa where she started.
        verify: near(answer, ode(f(z, y) = r / 1000, 1000 * a, P, 1000 * a + s))
        steps:
          - title: Work out the derivative's unit
            text: |
              Pressure is in hPa and altitude is in km, so at @{a} km the pressure is falling at @{-r} hPa per **kilometer** climbed.
          - title: Put the climb in the input's unit
            text: |
              A rate per kilometer needs a step in kilometers.
              $$\Delta z = @{s}\ \text{m} = @{dz}\ \text{km}$$
          - title: Turn the rate into a change
            text: |
              Along the tangent the rate stays fixed, so multiply it by the step. The kilometers cancel.
              $$\Delta P \approx (@{r})(@{dz}) = @{r * dz}\ \text{hPa}$$
          - title: Apply the change to the starting pressure
            text: |
              She began at @{P} hPa, so the prediction is
              $$@{P} - @{-r * dz} = @{P + r * dz}\ \text{hPa}$$
        takeaway: A derivative times a small step estimates the change, provided that the step is in the input's unit.
      - id: river-forecast
        title: Forecasting from the latest readings
        skill: 4
        kind: chain
        variants:
          - {T: [0, 4, 7, 9], H: [210, 234, 267, 297], F: 357}
          - {T: [0, 5, 9, 12], H: [180, 200, 232, 268], F: 298}
          - {T: [0, 3, 8, 10], H: [150, 162, 212, 248], F: 311}
        let:
          m: (H[4] - H[3]) / (T[4] - T[3])
          w: (F - H[4]) / m
        prompt: |
          A gauge records the level $H$ of a river during a storm.

          | $t$ (h) | $H$ (cm) |
          |---|---|
          | @{T[1]} | @{H[1]} |
          | @{T[2]} | @{H[2]} |
          | @{T[3]} | @{H[3]} |
          | @{T[4]} | @{H[4]} |

          Estimate $H'(@{T[4]})$ from the shortest interval that ends there. At what time $t$ does the resulting tangent line reach the flood level of @{F} cm?
        number:
          answer: T[4] + w
          decimals: 1
          unit: h
          slips:
            - value: w
              why: That is the wait after the last reading. The clock already stood at @{T[4]} h then.
            - value: T[4] + (F - H[4]) * T[4] / (H[4] - H[1])
              why: That uses the average rate over the whole table. The river is now rising faster than that.
            - value: T[4] + (F - H[4]) / (H[4] - H[3])
              why: That treats the last rise of @{H[4] - H[3]} cm as one hour's worth, but it took @{T[4] - T[3]} hours.
        verify: abs(det([[T[3], H[3], 1], [T[4], H[4], 1], [answer, F, 1]])) < 1e-6
        steps:
          - title: Estimate the latest rate
            text: |
              No reading comes after $t = @{T[4]}$, so a central difference is impossible. The last two readings give the closest secant.
              $$\begin{aligned} H'(@{T[4]}) &\approx \frac{@{H[4]} - @{H[3]}}{@{T[4]} - @{T[3]}} \\ &= @{m}\ \text{cm/h} \end{aligned}$$
          - title: Write the tangent at the last reading
            text: |
              The line starts from the last known level and keeps that rate.
              $$y = @{H[4]} + @{m}(t - @{T[4]})$$
          - title: Solve for the time of the flood level
            text: |
              Put $y = @{F}$. The rise still to come, divided by the rate, is the wait.
              $$t - @{T[4]} = \frac{@{F} - @{H[4]}}{@{m}} = @{w}\ \text{h}$$
              So $t = @{T[4] + w}$ h. The rise has been speeding up, and if that goes on the flood will come sooner.
        takeaway: At the end of a table, the last two readings estimate the slope, and the last one anchors the tangent.
      - id: trap-the-rate
        title: Bounding a rate from uneven readings
        skill: 4
        kind: chain
        variants:
          - {T: [0, 2, 5, 7, 11], G: [0, 36, 72, 86, 98]}
          - {T: [0, 3, 5, 9, 12], G: [0, 45, 63, 83, 89]}
          - {T: [0, 1, 4, 6, 10], G: [0, 22, 64, 80, 96]}
        let:
          s1: (G[2] - G[1]) / (T[2] - T[1])
          s2: (G[3] - G[2]) / (T[3] - T[2])
          s3: (G[4] - G[3]) / (T[4] - T[3])
          s4: (G[5] - G[4]) / (T[5] - T[4])
        prompt: |
          A reaction has released $G(t)$ mL of gas after $t$ minutes. Its rate $G'(t)$ is always decreasing.

          | $t$ (min) | $G$ (mL) |
          |---|---|
          | @{T[1]} | @{G[1]} |
          | @{T[2]} | @{G[2]} |
          | @{T[3]} | @{G[3]} |
          | @{T[4]} | @{G[4]} |
          | @{T[5]} | @{G[5]} |

          In which range **must** $G'(@{T[3]})$ lie?
        choice:
          show: 'Between @{it[1]} and @{it[2]} mL/min'
          right: {value: '[s3, s2]'}
          wrong:
            - value: '[s2, s1]'
              why: That treats the average just before $t = @{T[3]}$ as a floor. The reaction is slowing, so it ends that interval below its average.
            - value: '[s4, s3]'
              why: That treats the average just after $t = @{T[3]}$ as a ceiling. The reaction is slowing, so it starts that interval above its average.
            - value: 'sort([G[4] - G[3], G[3] - G[2]])'
              why: Those are the volumes released in the two neighboring intervals. Each must be divided by its duration to give a rate.
        verify: c = lusolve([[1, T[2], T[2]^2], [1, T[3], T[3]^2], [1, T[4], T[4]^2]], [G[2], G[3], G[4]]); r = slope(g(t) = c[2, 1]*t + c[3, 1]*t^2, T[3]); answer[1] < r and r < answer[2]
        steps:
          - title: Find the average rate on each side
            text: |
              The readings are unevenly spaced, so divide each gain by its own duration. Just before $t = @{T[3]}$, and then just after:
              $$\frac{@{G[3]} - @{G[2]}}{@{T[3]} - @{T[2]}} = @{s2}\ \text{mL/min}$$
              $$\frac{@{G[4]} - @{G[3]}}{@{T[4]} - @{T[3]}} = @{s3}\ \text{mL/min}$$
          - title: Compare the instant with the interval before
            text: |
              The rate falls all the way from $t = @{T[2]}$ to $t = @{T[3]}$, so it is lowest at the end. Its lowest value is below its average.
              $$G'(@{T[3]}) < @{s2}$$
          - title: Compare it with the interval after
            text: |
              From $t = @{T[3]}$ to $t = @{T[4]}$ the rate is highest at the start, so there it is above its average of @{s3} mL/min. Together,
              $$@{s3} < G'(@{T[3]}) < @{s2}$$
        takeaway: When a rate changes in only one direction, the secants on either side of a point trap the derivative between them.
  - id: graphs-and-corners
    title: Slope Graphs and Sharp Corners
    cards:
      - title: Slopes become heights
        text: |
          Record the slope of $f$ at every $x$ and you get a new function, $f'$. The **height** of its graph is the **slope** of the graph of $f$.

          Where $f$ rises, $f'$ is above the axis. Where $f$ falls, $f'$ is below it. Where $f$ has a level tangent, $f'$ is zero. The steeper $f$ is, the farther $f'$ lies from the axis.

          Here $f$ falls until $x = 1$ and then rises, so $f'$ crosses from negative to positive at 1.
        figures:
          - alt: The parabola f has its lowest point at x = 1. The dashed graph of its derivative is a rising line that crosses the x axis at 1.
            plot: |
              x -2..4 "x" step=1
              y -3..5 "y"
              fn (x - 1)^2/2 + 1.5 "f" at=-0.8
              fn x - 1 "f′" dashed at=3
      - title: Three ways to have no derivative
        text: |
          A function is **differentiable** at a point when its secant slopes from the left and right approach the same finite number. That fails at:

          - a **break**, such as a jump or a hole
          - a **corner**, where the two sides have different slopes
          - a **vertical tangent**, where the slopes grow without bound

          So a differentiable function must be continuous, but a continuous one need not be differentiable. The graph of $|x|$ is unbroken, yet its slope switches from $-1$ to $1$ at zero.
        figures:
          - alt: Three small graphs side by side show a jump, a V-shaped corner, and an S-shaped curve that is vertical at its middle.
            plot: |
              x 0..12 hidden
              y 0..5 hidden
              axes height=110 nogrid
              line 0.5,1.6 2,2.2 blue
              line 2,3.6 3.5,4.2 blue
              point 2,2.2 open blue
              point 2,3.6 blue
              line 4.6,4.2 6,1.8 7.4,4.2 blue
              param 10 + t^3, 3 + 1.1*t on=-1.12..1.12 blue
              point 6,1.8 blue
              point 10,3 blue
              text 2,0.6 "break"
              text 6,0.6 "corner"
              text 10,0.6 "vertical"
      - title: Test a join twice
        text: |
          Where two formulas meet, first compare their **heights** and then their **slopes**.
          $$f(x) = \begin{cases} x^2, & x \le 1 \\ 3x - 2, & x > 1 \end{cases}$$
          Both pieces have height 1 at $x = 1$, so $f$ is continuous. From the left, the secant slope is
          $$\frac{(1 + h)^2 - 1}{h} = 2 + h$$
          which approaches 2. From the right, the line has slope 3. The slopes disagree, so the graph has a corner and $f'(1)$ does not exist.
    problems:
      - id: rank-the-slopes
        title: Ranking slopes along a curve
        skill: 5
        prompt: |
          Order the four marked points by the value of $f'$ there, from least to greatest.
        figures:
          - alt: A wave-shaped curve. P is high up, where the curve rises gently just before a peak. Q is midway down the fall. R is at the bottom of the valley. S is midway up the next rise, where the curve is steepest.
            plot: |
              x 0..8 "x" step=1
              y 0..6 "y" step=1
              fn 3 + 2*sin(x) "f" at=7.6
              point 1.15,3+2*sin(1.15) "P" above-left
              point pi,3 "Q" above-right
              point 3*pi/2,1 "R" above
              point 2*pi,3 "S" below-right
        order:
          - text: Point Q
            why: It is the only marked point where the curve falls, so it has the only negative derivative.
          - text: Point R
            why: The tangent at the bottom of the valley is level, and zero is greater than any negative slope.
          - text: Point P
            why: The curve still rises here, though gently, so the derivative is above zero.
          - text: Point S
            why: The curve rises more steeply here than at P, even though the point is lower.
        steps:
          - title: Sort the points by the direction of the curve
            text: |
              The value of $f'$ is the tangent's slope, whatever the point's height. From left to right, the curve falls at Q, is level at R, and rises at P and S.
            figures:
              - alt: Short tangents slope gently up at P, steeply down at Q, not at all at R, and steeply up at S.
                plot: |
                  x 0..8 "x" step=1
                  y 0..6 "y" step=1
                  fn 3 + 2*sin(x) thin
                  fn 3 + 2*sin(1.15) + 2*cos(1.15)*(x - 1.15) on=0.3..2 orange
                  fn 3 - 2*(x - pi) on=2.5..3.8 orange
                  line 3.8,1 5.6,1 orange
                  fn 3 + 2*(x - 2*pi) on=5.65..6.95 orange
                  point 1.15,3+2*sin(1.15) "P" above-left
                  point pi,3 "Q" above-right
                  point 3*pi/2,1 "R" above
                  point 2*pi,3 "S" below-right
          - title: Compare the two rising points
            text: |
              At P the curve is flattening toward a peak, while at S it is in the steepest part of its climb. So S has the greater slope.
          - title: Line the slopes up with their signs
            text: |
              A steep fall is a very negative slope, so it comes lowest. Negative, zero, small positive and large positive give Q, R, P, S.
        takeaway: The derivative measures signed steepness, so the highest point need not have the greatest derivative.
      - id: spot-the-failures
        title: Where a graph has no slope
        skill: 6
        variants:
          - {a: 2, b: 4, c: 6}
          - {a: 1, b: 3, c: 5}
          - {a: 3, b: 5, c: 7}
        prompt: |
          The graph of $f$ is shown for $0 < x < 8$. Which is the complete list of values of $x$ where $f$ is **not** differentiable?
        figures:
          - alt: A smooth arch peaks at (@{a}, 4) and falls to (@{b}, 1). From that same point a straight line rises to an open dot at (@{c}, 3). The graph resumes at a filled dot at (@{c}, 5) and stays level.
            plot: |
              x 0..8 "x" step=1
              y 0..6 "y" step=1
              fn 4*exp(-log(4)*(x - @{a})^2/4) on=0..@{b} blue
              line @{b},1 @{c},3 blue
              line @{c},5 8,5 blue
              point @{c},3 open blue
              point @{c},5 blue
        choice:
          right: $x = @{b}$ and $x = @{c}$
          wrong:
            - text: $x = @{c}$ only
              why: That looks only for breaks. The graph is unbroken at $x = @{b}$, but its slope switches abruptly from negative to positive.
            - text: $x = @{b}$ only
              why: The filled dot gives $f(@{c})$ a value, but that is not enough. A function has no derivative where it jumps.
            - text: $x = @{a}$, $x = @{b}$ and $x = @{c}$
              why: The rounded peak at $x = @{a}$ has a level tangent. A derivative of zero still exists.
            - text: $x = @{a}$ and $x = @{b}$
              why: Those are the places where the graph turns around. A smooth turn has a derivative, and the jump does not.
        steps:
          - title: Look for breaks
            text: |
              A derivative needs continuity. At $x = @{c}$ the graph jumps from height 3 to height 5, so $f'(@{c})$ does not exist.
          - title: Look for sudden changes of direction
            text: |
              At $x = @{b}$ the pieces meet, but the graph arrives falling and leaves with slope 1. No single tangent fits both sides of this corner.
          - title: Test the remaining turning point
            text: |
              Near the peak at $x = @{a}$, the slopes on both sides approach zero. They agree, so $f'(@{a}) = 0$ and $f$ is differentiable there.
        takeaway: Jumps and corners have no derivative, while a smooth peak has a derivative of zero.
      - id: choose-the-slope-graph
        title: Choosing the graph of a derivative
        skill: 5
        variants:
          - {f: 'x^3/4 - 3*x', key: q, outer: rises, inner: falls, so: positive, si: negative}
          - {f: '3*x - x^3/4', key: s, outer: falls, inner: rises, so: negative, si: positive}
        prompt: |
          The first figure shows $f$. Which of the curves P, Q, R and S below it is the graph of $f'$?
        figures:
          - alt: The graph of f @{outer} until x = −2, @{inner} through the origin until x = 2, and then @{outer} again. Both turns are smooth.
            plot: |
              x -4..4 "x" step=2
              y -6..6 "y" ticks=-5,5
              axes height=130
              fn @{f} "f" at=1
          - alt: P is a rising straight line through the origin. Q is a U-shaped parabola that crosses the x axis at −2 and 2.
            plot: |
              x -4..4 "x" step=2
              y -6..6 "y" ticks=-5,5
              axes height=130
              fn 1.5*x "P" dashed orange at=1.5
              fn 0.75*x^2 - 3 "Q" green at=-3
          - alt: R is a falling straight line through the origin. S is an arch-shaped parabola that crosses the x axis at −2 and 2.
            plot: |
              x -4..4 "x" step=2
              y -6..6 "y" ticks=-5,5
              axes height=130
              fn -1.5*x "R" dashed orange at=-3
              fn 3 - 0.75*x^2 "S" green at=1
        choice:
          pick: key
          shuffle: false
          options:
            - id: p
              text: Curve P
              value: '"1.5*x"'
              why: This line is zero at the origin, where $f$ has zero height but not zero slope. It fits a function with a single valley.
            - id: q
              text: Curve Q
              value: '"0.75*x^2 - 3"'
              why: Its zeros are right but its signs are reversed. It is negative between $-2$ and $2$, where $f$ rises.
            - id: r
              text: Curve R
              value: '"-1.5*x"'
              why: This line changes sign only once, so it fits a function with a single peak. Here $f$ turns twice.
            - id: s
              text: Curve S
              value: '"3 - 0.75*x^2"'
              why: Its zeros are right but its signs are reversed. It is positive between $-2$ and $2$, where $f$ falls.
        verify: sameFn(answer, g(t) = slope(f, t))
        steps:
          - title: Find the level tangents
            text: |
              The graph of $f$ turns smoothly at $x = -2$ and $x = 2$. Its slope is zero there, so $f'$ must meet the axis at both. That rules out the lines P and R.
          - title: Read the sign between the turns
            text: |
              From $-2$ to $2$ the graph of $f$ @{inner}, so $f'$ is @{si} there. Of the two parabolas, that fits only @{key == "q" ? "Q" : "S"}.
          - title: Confirm with the outer parts
            text: |
              Outside the turns $f$ @{outer}, and it is steeper the farther out we look. So $f'$ should be @{so} and far from the axis at both ends, as this curve is.
        takeaway: To find the graph of $f'$, place its zeros at the level tangents of $f$, then check the signs between them.
      - id: four-behaviors
        title: Four functions at one point
        skill: 6
        kind: chain
        variants:
          - {a: 2}
          - {a: 5}
        prompt: |
          Each function below is given the value 0 at $x = @{a}$ and follows its formula everywhere else. Match each to what its graph has at $x = @{a}$.
        match:
          - left: $\sqrt{(x - @{a})^2}$
            right: A corner
            why: A square root is never negative, so this is $|x - @{a}|$, with slope $-1$ on the left and $1$ on the right.
          - left: $\sqrt[3]{x - @{a}}$
            right: A vertical tangent
            why: The graph is unbroken, but its secant slopes grow without bound from both sides.
          - left: $\frac{|x - @{a}|}{x - @{a}}$
            right: A jump
            why: Its height is $-1$ on the left and $1$ on the right, so it is not even continuous.
          - left: $(x - @{a})|x - @{a}|$
            right: A level tangent
            why: The extra factor flattens both sides of the corner, so the secant slopes approach zero.
        steps:
          - title: Check each function for a break
            text: |
              Put $h = x - @{a}$. The functions become $\sqrt{h^2} = |h|$, $\sqrt[3]{h}$, $|h|/h$ and $h|h|$. Three of them approach 0 with $h$. But $|h|/h$ is $-1$ on the left and $1$ on the right, which is a jump.
          - title: Form the other difference quotients
            text: |
              Each function is 0 at the point, so its secant slope is just its value divided by $h$.
              $$\frac{|h|}{h} = \pm 1$$
              $$\frac{\sqrt[3]{h}}{h} = \frac{1}{\sqrt[3]{h^2}}$$
              $$\frac{h|h|}{h} = |h|$$
          - title: Let the step shrink from both sides
            text: |
              For $\sqrt{h^2}$, the slopes stay at $-1$ and $1$ and never agree, which makes a corner. For $\sqrt[3]{h}$, they grow without bound, so the tangent is vertical. For $h|h|$, they approach 0 from both sides, which gives a level tangent.
        takeaway: An absolute value or a root is only a warning sign, and the difference quotient decides whether a derivative exists.
      - id: peak-from-slope-graph
        title: Working back from a slope graph
        skill: 5
        kind: chain
        variants:
          - {p: 1, q: 5, s: -1}
          - {p: 2, q: 6, s: 1}
          - {p: 3, q: 7, s: -1}
        let:
          top: 's < 0 ? q : p'
          low: 's < 0 ? p : q'
        prompt: |
          The figure shows the **derivative** $f'$, not $f$ itself. At what value of $x$ does the graph of $f$ have a peak, where it stops rising and starts falling?
        figures:
          - alt: 'The graph of the derivative is a parabola that opens @{s < 0 ? "downward" : "upward"}. It crosses the x axis at @{p} and @{q}, and turns at (@{(p + q) / 2}, @{-2 * s}).'
            plot: |
              x 0..8 "x" step=1
              y -4..4 "y" step=2
              fn (@{s})*(x - @{p})*(x - @{q})/2 "f′"
        number:
          answer: top
          slips:
            - value: (p + q) / 2
              why: That is where $f'$ itself turns. The slope there is $@{-2 * s}$, so $f$ is not level at all.
            - value: low
              why: There $f'$ changes from negative to positive, so $f$ stops falling and starts rising. That is a valley.
        verify: f(u) = integrate(g(t) = s*(t - p)*(t - q)/2, 0, u); f(answer) > f(answer - 0.01) and f(answer) > f(answer + 0.01)
        steps:
          - title: Find where the original graph is level
            text: |
              Heights in this figure are slopes of $f$. So $f$ is level where the curve meets the axis, at $x = @{p}$ and $x = @{q}$.
          - title: Turn signs into directions
            text: |
              Between those values the curve is @{s < 0 ? "above" : "below"} the axis, so $f$ @{s < 0 ? "rises" : "falls"}. Outside them it is @{s < 0 ? "below" : "above"} the axis, so $f$ @{s < 0 ? "falls" : "rises"}.
          - title: Pick the crossing that ends a rise
            text: |
              A peak needs $f'$ to pass from positive to negative, which happens at $x = @{top}$. The crossing at $x = @{low}$ goes the other way and makes a valley.
            figures:
              - alt: One possible graph of f, with a peak at x = @{top} and a valley at x = @{low}.
                plot: |
                  x 0..8 "x" step=1
                  y 0..12 "y" bare
                  axes height=130
                  fn 6 + (@{s})*((x - @{p + 2})^3/6 - 2*(x - @{p + 2})) "f" at=@{p + 2}
                  point @{top},6+8/3 "peak" above
                  point @{low},6-8/3 "valley" below
        takeaway: A function peaks where its derivative crosses from positive to negative, not where the derivative turns.
      - id: smooth-join
        title: Joining a line to a parabola
        skill: 6
        kind: chain
        variants:
          - {k: 2, c: 5, a: 3}
          - {k: 3, c: 4, a: 2}
          - {k: -2, c: 11, a: 2}
        let:
          fa: k * a^2 + c
          s: 2 * k * a
        prompt: |
          The constants $m$ and $b$ are chosen so that $f$ is differentiable at $x = @{a}$.
          $$f(x) = \begin{cases} @{poly([k, 0, c])}, & x \le @{a} \\ mx + b, & x > @{a} \end{cases}$$
          What is $b$?
        number:
          answer: fa - s * a
          slips:
            - value: s
              why: That is the slope $m$. It still has to go into the condition that the heights match.
            - value: fa
              why: That is the line's height at the join, where $x = @{a}$. The constant $b$ is its height at $x = 0$.
            - value: fa - s
              why: That sets $m + b$ equal to the height. At the join, the line's height is $@{a}m + b$.
        verify: g(t) = k*t^2 + c; near((g(a) - answer) / a, slope(g, a))
        steps:
          - title: Rule out a jump
            text: |
              A differentiable function is continuous, so the line must start at the parabola's height.
              $$@{a}m + b = @{k}(@{a})^2 + @{c} = @{fa}$$
          - title: Find the slope arriving from the left
            text: |
              For $h < 0$ the parabola applies. Its constant @{c} cancels in the rise, so the secant's slope is
              $$\begin{aligned} &\frac{@{k}(@{a} + h)^2 @{signed(-k * a^2)}}{h} \\ &= \frac{@{s}h @{term(k, "h^2")}}{h} = @{s} @{term(k, "h")} \end{aligned}$$
              This approaches $@{s}$ as $h \to 0$.
          - title: Rule out a corner
            text: |
              On the right the slope is $m$ everywhere. The two sides must agree, so $m = @{s}$.
          - title: Return to the height condition
            text: |
              With $m$ known, $@{a}m + b = @{fa}$ has only one unknown.
              $$b = @{fa} - @{a}(@{s}) = @{fa - s * a}$$
              The line is exactly the parabola's tangent at the join.
        takeaway: A differentiable join needs equal heights and equal slopes, which is enough to fix two constants.
