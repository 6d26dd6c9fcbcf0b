skills:
  - Evaluate a nonlinear function given by a rule, a table or a graph
  - Find and interpret the vertex and intercepts of a quadratic
  - Write an exponential function from a description or from its values
  - Read the starting value, rate and period of an exponential model
  - Link polynomial and rational graphs to their zeros and undefined points
  - Translate a function and follow what happens to its rule and graph
lessons:
  - id: quadratic-functions
    title: Function Values and Parabolas
    cards:
      - title: Inputs and outputs
        text: |
          The statement $f(2) = 7$ means that the point $(2, 7)$ is on the graph of $y = f(x)$. If the rule has unknown constants, each known point gives one equation for them.

          For $f(x) = ax^2 - 5$, that point gives $4a - 5 = 7$, so $a = 3$.

          Work a nested expression from the inside out. Here $f(1) = -2$, so $f(f(1))$ is $f(-2)$, which is $3(-2)^2 - 5 = 7$. Put a negative input in parentheses before squaring.
      - title: Three forms, three facts
        text: |
          Each form of a quadratic shows one feature.

          | Form | Shows |
          |---|---|
          | $ax^2 + bx + c$ | $y$-intercept $c$ |
          | $a(x - r)(x - s)$ | zeros $r$ and $s$ |
          | $a(x - h)^2 + k$ | vertex $(h, k)$ |

          The vertex is a minimum if $a > 0$ and a maximum if $a < 0$. Its $h$ says **where** or **when**, and its $k$ says **how much**. Given the vertex, start from vertex form and use one more point to find $a$.
      - title: A parabola is symmetric
        text: |
          Two inputs with the same output are equally far from the vertex. So the vertex lies midway between the zeros, or midway between any two points at one height. In standard form, that is at $x = -\frac{b}{2a}$.

          The function $f(x) = (x - 1)(7 - x)$ has zeros 1 and 7. Its maximum is therefore at $x = 4$, where the value is $3 \times 3 = 9$.
        figures:
          - alt: A parabola opens downward, crossing the x-axis at 1 and 7. Its vertex (4, 9) lies on a dashed vertical line.
            plot: |
              x 0..8 "x" step=1
              y -2..10 "y" step=2
              axes height=140
              fn (x - 1)*(7 - x)
              vline 4
              point 4,9
              point 1,0
              point 7,0
    problems:
      - id: graph-into-rule
        title: A graph feeding a formula
        skill: 1
        variants:
          - {h: 1, k: -4, p: 2, c: 5}
          - {h: -1, k: -3, p: -2, c: 4}
          - {h: 2, k: -5, p: 3, c: 2}
        let:
          u: (p - h)^2 + k
        prompt: |
          The graph of $y = f(x)$ is shown. The function $g$ is defined by $g(x) = x^2 - @{c}x$. If $f(@{p}) = a$, what is the value of $g(a - 1)$?
        figures:
          - alt: A parabola opens upward from its vertex (@{h}, @{k}) and passes through (@{h - 1}, @{k + 1}) and (@{h + 1}, @{k + 1}).
            plot: |
              x -5..5 "x" step=1
              y -6..4 "y" step=1
              fn (x - (@{h}))^2 + (@{k})
              point @{h},@{k}
              point @{h - 1},@{k + 1}
              point @{h + 1},@{k + 1}
        choice:
          show: '$@{it}$'
          right: {value: (u - 1)^2 - c * (u - 1)}
          wrong:
            - value: u^2 - c * u - 1
              why: That is $g(a) - 1$. The 1 is subtracted from the input, before $g$ is applied.
            - value: (u - 1)^2 + c * (u - 1)
              why: That loses a sign. Subtracting @{c} times a negative number adds.
            - value: -(u - 1)^2 - c * (u - 1)
              why: That makes the square of $@{u - 1}$ negative. The whole input is squared, sign included.
        verify: f(x) = x^2 - 2 * h * x + h^2 + k; g(x) = x * (x - c); answer == g(f(p) - 1)
        steps:
          - title: Read the value from the graph
            text: |
              The input is an $x$-coordinate. At $x = @{p}$ the curve is at height $@{u}$, so $a = @{u}$.
          - title: Work out the input for g
            text: |
              The subtraction is inside the parentheses, so it comes first: $@{u} - 1 = @{u - 1}$.
          - title: Put that input in place of each x
            text: |
              Parentheses keep its sign attached.
              $$(@{u - 1})^2 - @{c}(@{u - 1}) = @{(u - 1)^2 - c * (u - 1)}$$
        takeaway: Finish everything inside a function's parentheses before applying its rule.
      - id: vertex-in-context
        title: What a vertex says about a dive
        skill: 2
        variants:
          - {a: 2, h: 4, k: 7}
          - {a: 3, h: 5, k: 9}
        prompt: |
          $$f(t) = @{a}(t - @{h})^2 + @{k}$$
          The function $f$ models a hawk's height above a field, in feet, $t$ seconds after it begins a swoop, where $0 \le t \le @{2 * h}$. What is the best interpretation of the vertex of the graph of $y = f(t)$?
        choice:
          right: Its least height is @{k} feet, at @{h} seconds
          wrong:
            - text: Its least height is @{h} feet, at @{k} seconds
              why: That swaps the coordinates. The number subtracted from $t$ is a time.
            - text: Its greatest height is @{k} feet, at @{h} seconds
              why: The squared term is added, so every other moment gives a height above @{k} feet.
            - text: Its starting height is @{k} feet, at 0 seconds
              why: The start is $f(0)$, which is @{a * h^2 + k} feet. That is the intercept, not the vertex.
        steps:
          - title: Find when the squared term vanishes
            text: |
              The term $@{a}(t - @{h})^2$ is zero at $t = @{h}$, where the height is @{k}. So the vertex is $(@{h}, @{k})$.
          - title: Decide whether it is a high or a low point
            text: |
              At any other time, that term is positive and adds to the @{k}. The vertex is a minimum.
          - title: Attach the units
            text: |
              The input is in seconds and the output in feet. The hawk is lowest, @{k} feet up, @{h} seconds into the swoop.
        takeaway: The first coordinate of a vertex says when the extreme happens, and the second says how large it is.
      - id: root-function-from-table
        title: A radical function from two rows
        skill: 1
        kind: chain
        variants:
          - {s: 5, p: 2, q: 4, r: 7, a: 3, b: 5}
          - {s: 3, p: 3, q: 5, r: 8, a: 4, b: -7}
          - {s: 7, p: 3, q: 6, r: 9, a: 5, b: 2}
        prompt: |
          The function $f$ is defined by $f(x) = a\sqrt{x + @{s}} + b$, where $a$ and $b$ are constants. The table gives two of its values.

          | $x$ | $f(x)$ |
          |---|---|
          | @{p^2 - s} | @{a * p + b} |
          | @{q^2 - s} | @{a * q + b} |

          What is the value of $f(@{r^2 - s})$?
        number:
          answer: a * r + b
          slips:
            - value: a * q + b + a / (p + q) * (r^2 - q^2)
              why: That extends the table along a straight line, but a square root grows more and more slowly.
            - value: a * r
              why: That leaves out the constant $b$.
        verify: abs(det([[p, 1, a * p + b], [q, 1, a * q + b], [r, 1, answer]])) < 1e-8
        steps:
          - title: Turn each row into an equation
            text: |
              The roots are $\sqrt{@{p^2}} = @{p}$ and $\sqrt{@{q^2}} = @{q}$.
              $$\begin{aligned} @{p}a + b &= @{a * p + b} \\ @{q}a + b &= @{a * q + b} \end{aligned}$$
          - title: Solve for the two constants
            text: |
              Subtracting removes $b$ and leaves $@{q - p}a = @{a * (q - p)}$, so $a = @{a}$.
              $$b = @{a * p + b} - @{p}(@{a}) = @{b}$$
          - title: Evaluate at the new input
            text: |
              Under the root is $@{r^2 - s} + @{s} = @{r^2}$.
              $$@{a}\sqrt{@{r^2}} @{signed(b)} = @{a * r + b}$$
        takeaway: Each known value of a function is one equation for its constants, whatever the shape of its graph.
      - id: coefficient-from-parabola
        title: A coefficient hidden in a graph
        skill: 2
        kind: chain
        variants:
          - {a: -2, h: 3, k: 6}
          - {a: 2, h: -2, k: -6}
          - {a: -3, h: -3, k: 8}
        let:
          p: h + 2
          q: k + 4 * a
        prompt: |
          The graph of $y = ax^2 + bx + c$ is shown, where $a$, $b$, and $c$ are constants. Its vertex and one other point are marked. What is the value of $b$?
        figures:
          - alt: A parabola has its vertex at (@{h}, @{k}) and passes through (@{p}, @{q}).
            plot: |
              x -6..6 "x" step=1
              y -8..10 "y" step=2
              axes height=200
              fn (@{a})*(x - (@{h}))^2 + (@{k})
              point @{h},@{k}
              point @{p},@{q}
        choice:
          show: '$@{it}$'
          right: {value: -2 * a * h}
          wrong:
            - value: 2 * a * h
              why: That writes the square as $@{factor(-h)}^2$, which puts the vertex at $x = @{-h}$.
            - value: -2 * h
              why: That is the middle coefficient of the square alone, before it is multiplied by $a$.
            - value: -4 * a * h
              why: That uses the slope between the two points as $a$. The run of 2 must be squared.
        verify: near(answer, (inv([[h^2, h, 1], [(h + 2)^2, h + 2, 1], [(h - 2)^2, h - 2, 1]]) * [k, k + 4 * a, k + 4 * a])[2])
        steps:
          - title: Start from the form that uses the vertex
            text: |
              The graph turns at $(@{h}, @{k})$, which leaves only $a$ unknown.
              $$y = a@{factor(h)}^2 @{signed(k)}$$
          - title: Use the other point to find the stretch
            text: |
              The point $(@{p}, @{q})$ is 2 units to the right of the vertex, so the square is 4.
              $$\begin{aligned} @{q} &= 4a @{signed(k)} \\ a &= @{a} \end{aligned}$$
          - title: Expand into standard form
            text: |
              The factor $@{a}$ multiplies every term of the square.
              $$\begin{aligned} y &= @{a}(@{poly([1, -2 * h, h^2])}) @{signed(k)} \\ &= @{poly([a, -2 * a * h, a * h^2 + k])} \end{aligned}$$
              The coefficient of $x$ is $@{-2 * a * h}$.
        takeaway: From a graph, write vertex form first and expand only at the end.
      - id: greatest-revenue
        title: The most that a price change can earn
        skill: 2
        kind: chain
        variants:
          - {P: 12, N: 200, d: 10}
          - {P: 8, N: 280, d: 20}
          - {P: 15, N: 150, d: 6}
        let:
          z: N / d
          u: (z - P) / 2
        prompt: |
          A theater sells @{N} tickets a night when the price is \$@{P}. Its manager estimates that each \$1 increase in price reduces the number sold by @{d}. According to this estimate, what is the maximum nightly revenue from tickets, in dollars?
        number:
          answer: (P + u) * (N - d * u)
          unit: $
          slips:
            - value: P + u
              why: That is the best ticket price. Revenue is that price times the number sold.
            - value: (P + u) * N
              why: That raises the price but still sells all @{N} tickets.
        verify: near(answer, max(map(0:40, R(p) = p * (N - d * (p - P)))))
        steps:
          - title: Write revenue as price times tickets
            text: |
              An increase of $x$ dollars changes both factors.
              $$R(x) = (@{P} + x)(@{N} - @{d}x)$$
          - title: Locate the vertex from the zeros
            text: |
              The factors are zero at $x = -@{P}$ and $x = @{z}$. The parabola opens downward, so it peaks midway.
              $$x = \frac{-@{P} + @{z}}{2} = @{u}$$
          - title: Find the revenue there
            text: |
              The price is \$@{P + u}, and @{d * u} fewer tickets are sold.
              $$@{P + u} \times @{N - d * u} = @{commas((P + u) * (N - d * u))}$$
        takeaway: A quadratic in factored form peaks midway between its zeros, so there is no need to expand it.
      - id: equal-outputs-and-minimum
        title: A quadratic from a pair of equal values
        skill: 2
        kind: chain
        variants:
          - {p: 1, q: 7, V: 13, M: -5}
          - {p: 3, q: 7, V: 8, M: -4}
          - {p: -1, q: 7, V: 57, M: -7}
        let:
          h: (p + q) / 2
          w: q - h
          A: (V - M) / w^2
        prompt: |
          For the quadratic function $f$, both $f(@{p})$ and $f(@{q})$ are equal to @{V}. The minimum value of $f$ is $@{M}$. What is the value of $f(0)$?
        choice:
          show: '$@{it}$'
          right: {value: A * h^2 + M}
          wrong:
            - value: h^2 + M
              why: That assumes a leading coefficient of 1, which does not give $f(@{q}) = @{V}$.
            - value: A * p * q
              why: That treats $@{p}$ and $@{q}$ as zeros, but the output there is @{V}.
            - value: A * h^2 - M
              why: That adds @{-M} in vertex form. The constant is the minimum itself, $@{M}$.
        verify: c = inv([[p^2, p, 1], [q^2, q, 1], [0, 0, 1]]) * [V, V, answer]; f(x) = c * [x^2, x, 1]; near(f(argmin(f, -20, 20)), M)
        steps:
          - title: Use symmetry to place the vertex
            text: |
              Equal outputs come from inputs equally far from the vertex.
              $$h = \frac{@{p} + @{q}}{2} = @{h}$$
              The minimum is the vertex's height, so $f(x) = a(x - @{h})^2 @{signed(M)}$.
          - title: Find the leading coefficient
            text: |
              Substitute $f(@{q}) = @{V}$.
              $$\begin{aligned} a(@{w})^2 @{signed(M)} &= @{V} \\ @{w^2}a &= @{V - M} \\ a &= @{A} \end{aligned}$$
          - title: Evaluate at zero
            text: |
              The rule is now complete.
              $$f(0) = @{A}(-@{h})^2 @{signed(M)} = @{A * h^2 + M}$$
        takeaway: Two inputs with equal outputs locate a parabola's axis of symmetry, even when they are not zeros.
  - id: exponential-functions
    title: Exponential Functions
    cards:
      - title: A start and a multiplier
        text: |
          In $f(x) = a(b)^x$, the value at $x = 0$ is $a$, and each step of 1 multiplies the output by $b$. Growth of 15% means $b = 1.15$. A loss of 15% leaves 85%, so $b = 0.85$.

          To go backward, divide. If $f$ grows 50% with each step and $f(2) = 90$, then
          $$a = \frac{90}{1.5^2} = 40$$
          So $f(x) = 40(1.5)^x$, which is also $90(1.5)^{x - 2}$.
      - title: The exponent counts periods
        text: |
          If the multiplier acts once every $n$ units of time, the exponent is $\frac{t}{n}$. A colony of 70 that triples every 5 days is $70(3)^{t/5}$. To find the period of any model, ask what change in $t$ adds 1 to the exponent.

          Changing the period changes the multiplier by a power or a root, not in proportion. Since $1.21^{t/2} = 1.1^t$, growth of 21% every 2 years is 10% each year.
      - title: An exponential plus a constant
        text: |
          The graph of $y = a(b)^x + c$ levels off at $y = c$, and its $y$-intercept is $a + c$. It is the **distance from that level** that gets multiplied by $b$.

          For $y = 2^x + 3$, the outputs at 0, 1, 2 and 3 are 4, 5, 7 and 11. They do not double, but their distances from 3 do. So do the gaps between them, which are 1, 2 and 4.
        figures:
          - alt: A curve rises from just above the dashed line y = 3 through (0, 4), (1, 5), (2, 7) and (3, 11).
            plot: |
              x -3..4 "x" step=1
              y 0..12 "y" step=3
              axes height=140
              fn 2^x + 3
              hline 3
              point 0,4
              point 1,5
              point 2,7
              point 3,11
    problems:
      - id: four-models-in-words
        title: Four models in words
        skill: 4
        variants:
          - {p: 30, n: 4}
          - {p: 20, n: 3}
        prompt: |
          Each expression models a population $t$ years after it was counted. Match each to the way that the population changes.
        match:
          - left: $900(@{p / 100})^t$
            right: Falls @{100 - p}% each year
            why: The base is the share that remains, so @{100 - p}% is lost.
          - left: $900(@{1 - p / 100})^t$
            right: Falls @{p}% each year
            why: Keeping @{100 - p}% each year means losing @{p}%.
          - left: $900(@{1 + p / 100})^{t/@{n}}$
            right: Rises @{p}% every @{n} years
            why: It takes @{n} years to add 1 to the exponent.
          - left: $900(@{1 + p / 100})^{@{n}t}$
            right: Rises @{p}% every @{12 / n} months
            why: The multiplier acts @{n} times a year, which is once in @{12 / n} months.
        steps:
          - title: Compare each base with 1
            text: |
              The change is the base's distance from 1. So @{1 + p / 100} is a gain of @{p}%, while @{1 - p / 100} is a loss of @{p}% and @{p / 100} is a loss of @{100 - p}%.
          - title: Find when each exponent reaches 1
            text: |
              That is when the multiplier has acted once. The exponent $\frac{t}{@{n}}$ reaches 1 after @{n} years, but $@{n}t$ reaches it after only $\frac{1}{@{n}}$ of a year.
          - title: Put the short period in months
            text: |
              A year has 12 months, and $12 \div @{n} = @{12 / n}$.
        takeaway: The base tells how much changes, and the exponent tells how often.
      - id: half-life-in-other-units
        title: A decay measured in two units
        skill: 3
        kind: chain
        variants:
          - {A: 320, n: 6}
          - {A: 500, n: 8}
          - {A: 640, n: 4}
        let:
          k: 24 / n
        prompt: |
          A sample contains @{A} milligrams of a radioactive isotope, and the mass of the isotope halves every @{n} hours. Which function gives the mass, in milligrams, that remains after $d$ **days**?
        choice:
          right:
            value: k
            text: $m(d) = @{A}(0.5)^{@{k}d}$
          wrong:
            - value: 1 / n
              text: $m(d) = @{A}(0.5)^{d/@{n}}$
              why: That halves the mass every @{n} days, not every @{n} hours.
            - value: n
              text: $m(d) = @{A}(0.5)^{@{n}d}$
              why: That halves the mass @{n} times a day. The @{n} is the length of a period, not the number of periods.
            - value: 1 / k
              text: $m(d) = @{A}(0.5)^{d/@{k}}$
              why: That divides by the @{k} halvings in a day, so the mass would halve only once in @{k} days.
        verify: near(A * 0.5^(answer * n / 24), A / 2)
        steps:
          - title: Decide what the exponent must count
            text: |
              The mass starts at @{A} and is multiplied by 0.5 once in each period of @{n} hours. The exponent is the number of those periods.
          - title: Count the periods in d days
            text: |
              There are $24d$ hours in $d$ days.
              $$\frac{24d}{@{n}} = @{k}d$$
          - title: Test the function on one period
            text: |
              In $m(d) = @{A}(0.5)^{@{k}d}$, a time of @{n} hours is $d = \frac{1}{@{k}}$. The exponent is then 1, and the mass is @{A / 2} milligrams, as it should be.
        takeaway: The exponent is the elapsed time divided by the period, with both in the same unit.
      - id: shifted-exponential-graph
        title: An exponential curve and its level
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 3, c: -4}
          - {a: 3, b: 2, c: -5}
          - {a: 2, b: 4, c: -3}
        prompt: |
          The graph of $y = f(x)$ is shown. It approaches the dashed line as $x$ decreases. Which equation could define $f$?
        figures:
          - alt: A rising curve approaches the dashed line y = @{c} on the left and passes through the marked points (0, @{a + c}) and (1, @{a * b + c}).
            plot: |
              x -4..3 "x" step=1
              y -6..7 "y" step=1
              axes height=220
              hline @{c}
              fn @{a}*@{b}^x + (@{c})
              point 0,@{a + c}
              point 1,@{a * b + c}
        choice:
          show: '$f(x) = @{it[1]}(@{it[2]})^x @{signed(it[3])}$'
          right: {value: '[a, b, c]'}
          wrong:
            - value: '[b, a, c]'
              why: That swaps the coefficient and the base. It gives $f(0) = @{b + c}$.
            - value: '[a, b, a + c]'
              why: That uses the $y$-intercept as the constant. The constant is the level of the dashed line.
            - value: '[a, a * b - a, c]'
              why: That uses the rise between the marked points as the base. A base is a ratio, not a difference.
        verify: f(x) = answer[1] * answer[2]^x + answer[3]; near(f(0), a + c) and near(f(1), a * b + c) and near(f(-60), c)
        steps:
          - title: Read the level that the curve approaches
            text: |
              In $a(b)^x + c$, the exponential part shrinks toward zero on the left. So the dashed line gives $c = @{c}$.
          - title: Measure the intercept from that level
            text: |
              Since $b^0 = 1$, the point $(0, @{a + c})$ lies $a$ units above the dashed line.
              $$a = @{a + c} - (@{c}) = @{a}$$
          - title: See how that distance grows in one step
            text: |
              The point $(1, @{a * b + c})$ is @{a * b} units above the dashed line, so $b = @{a * b} \div @{a} = @{b}$.
              $$f(x) = @{a}(@{b})^x @{signed(c)}$$
        takeaway: On a shifted exponential graph, measure heights from the level that it approaches.
      - id: back-to-the-start
        title: A rule from a later value
        skill: 3
        kind: chain
        variants:
          - {p: 20, V: 1600}
          - {p: 40, V: 900}
          - {p: 25, V: 1440}
        let:
          b: 1 - p / 100
          A: round(V / b^2)
        prompt: |
          For the function $f$, the value of $f(x)$ decreases by @{p}% for every increase of 1 in $x$. If $f(2) = @{commas(V)}$, which equation defines $f$?
        choice:
          show: '$f(x) = @{commas(it[1])}(@{it[2]})^x$'
          right: {value: '[A, b]'}
          wrong:
            - value: '[V, b]'
              why: That makes @{commas(V)} the value at $x = 0$, but it is the value at $x = 2$.
            - value: '[round(V * (1 + p / 100)^2), b]'
              why: That undoes each decrease by adding @{p}% of the smaller amount. Divide by @{b} instead.
            - value: '[round(V / (p / 100)^2), p / 100]'
              why: That keeps @{p}% at each step, which is a decrease of @{100 - p}%.
        verify: near(iterate(f(y) = y - y * p / 100, answer[1], 2), V) and near(answer[1] * answer[2]^2, V)
        steps:
          - title: Turn the decrease into a multiplier
            text: |
              Losing @{p}% leaves @{100 - p}%, so $f(x) = a(@{b})^x$ for some starting value $a$.
          - title: Substitute the known value
            text: |
              By $x = 2$ the multiplier has acted twice.
              $$a(@{b})^2 = @{commas(V)}$$
          - title: Divide to undo both steps
            text: |
              The start must be larger than @{commas(V)}, since the function falls.
              $$a = \frac{@{commas(V)}}{@{b^2}} = @{commas(A)}$$
        takeaway: The coefficient of an exponential function is its value at zero, which you reach by dividing by the base.
      - id: yearly-rate-from-months
        title: A rate over a different period
        skill: 4
        kind: chain
        variants:
          - {A: 2400, b: 0.9, n: 4}
          - {A: 1800, b: 0.8, n: 6}
          - {A: 3200, b: 0.8, n: 4}
        let:
          k: 12 / n
          Y: b^k
        prompt: |
          $$N(m) = @{commas(A)}(@{b})^{m/@{n}}$$
          The function $N$ models the number of people who still use an app $m$ months after it stopped being updated. According to the model, the number decreases by $p\%$ each **year**. What is the value of $p$?
        choice:
          show: '@{round(it, 1)}'
          right: {value: 100 * (1 - Y)}
          wrong:
            - value: 100 * k * (1 - b)
              why: That adds @{k} losses of @{pct(1 - b)}, but each loss is taken from a smaller number than the last.
            - value: 100 * Y
              why: That is the percent that remains after a year.
            - value: 100 * (1 - b)
              why: That is the decrease in @{n} months.
        verify: N(t) = A * b^(t / n); near(answer, 100 * (N(5) - N(17)) / N(5))
        steps:
          - title: Count the model's periods in a year
            text: |
              Twelve months add $12 \div @{n} = @{k}$ to the exponent, so the multiplier @{b} acts @{k} times.
          - title: Combine them into one multiplier
            text: |
              Each acts on what the one before left, so they multiply.
              $$@{b}^@{k} = @{Y}$$
          - title: Turn what remains into what is lost
            text: |
              After a year, @{pct(Y)} of the users remain.
              $$p = 100 - @{100 * Y} = @{100 * (1 - Y)}$$
        takeaway: To change the period of an exponential rate, raise the multiplier to a power rather than scaling the percent.
      - id: three-constants-three-values
        title: An exponential with an added constant
        skill: 3
        kind: chain
        variants:
          - {u: 11, v: 19, w: 43}
          - {u: 7, v: 13, w: 37}
          - {u: 3, v: 13, w: 43}
        let:
          B: (w - v) / (v - u)
          A: (v - u) / (B - 1)
          C: u - A
        prompt: |
          The function $f$ is defined by $f(x) = a(b)^x + c$, where $a$, $b$, and $c$ are constants. If $f(0) = @{u}$, $f(1) = @{v}$, and $f(2) = @{w}$, what is the value of $c$?
        number:
          answer: C
          slips:
            - value: u
              why: That is $f(0)$, which equals $a + c$, because $b^0$ is 1.
            - value: A
              why: That is the value of $a$. Subtract it from $f(0)$ to get $c$.
        verify: near((v - answer)^2, (u - answer) * (w - answer))
        steps:
          - title: Write an equation for each value
            text: |
              The same $c$ is added in all three.
              $$\begin{aligned} a + c &= @{u} \\ ab + c &= @{v} \\ ab^2 + c &= @{w} \end{aligned}$$
          - title: Subtract neighboring equations
            text: |
              This removes $c$, and both differences have the factor $b - 1$.
              $$\begin{aligned} a(b - 1) &= @{v - u} \\ ab(b - 1) &= @{w - v} \end{aligned}$$
          - title: Divide to find the base
            text: |
              The second left side is $b$ times the first.
              $$b = \frac{@{w - v}}{@{v - u}} = @{B}$$
          - title: Work back to the constant
            text: |
              Now $@{B - 1}a = @{v - u}$, so $a = @{A}$, and the first equation gives
              $$c = @{u} - @{A} = @{C}$$
        takeaway: An added constant spoils the ratio of the outputs, but their differences still grow by the base.
  - id: zeros-and-shifts
    title: Zeros, Gaps, and Translations
    cards:
      - title: Factors show up as intercepts
        text: |
          A polynomial with the factor $x - r$ is zero at $x = r$. Its graph **crosses** the axis at a single factor. At a squared factor it only **touches** the axis and turns back, because a square does not change sign.

          The graph shows $y = x^2(x - 3)$, which touches at 0 and crosses at 3. Raising it by 2 would put the axis between its peak and its valley, giving three intercepts.
        figures:
          - alt: A cubic curve rises to touch the x-axis at 0, falls to a valley at (2, −4), and crosses the axis at 3.
            plot: |
              x -2..4 "x" step=1
              y -6..4 "y" step=2
              axes height=140
              fn x^2*(x - 3)
              point 0,0
              point 3,0
      - title: Top for zeros, bottom for gaps
        text: |
          A rational function is zero where its numerator is zero and its denominator is not. It is undefined wherever its denominator is zero.

          So $f(x) = \frac{x - 6}{x + 5}$ has an $x$-intercept at 6 and no value at $-5$. Near $-5$ the denominator is tiny, so the graph shoots up or down beside the vertical line $x = -5$. To settle any constant factor, test one more point, such as the $y$-intercept.
      - title: Translating a graph
        text: |
          The graph of $y = f(x - h) + k$ is the graph of $f$ moved **right** by $h$ and **up** by $k$. The inside sign looks backward because $x$ must be $h$ larger to give $f$ the same input as before.

          Replace every $x$. Moving $f(x) = x^2 + x$ left by 2 gives
          $$\begin{aligned} f(x + 2) &= (x + 2)^2 + (x + 2) \\ &= x^2 + 5x + 6 \end{aligned}$$
          Its zeros have moved from 0 and $-1$ to $-2$ and $-3$.
    problems:
      - id: cubic-from-graph
        title: An equation for a cubic graph
        skill: 5
        variants:
          - {r: 2, s: -1}
          - {r: -1, s: 2}
          - {r: 1, s: -3}
        prompt: |
          The graph of the polynomial function $y = f(x)$ is shown. Which equation could define $f$?
        figures:
          - alt: A cubic curve that rises to the right crosses the x-axis at @{s}, and touches it without crossing at @{r}.
            plot: |
              x -4..4 "x" step=1
              y -8..12 "y" step=4
              fn (x - (@{r}))^2*(x - (@{s}))
              point @{r},0
              point @{s},0
        choice:
          show: '$f(x) = @{factor(it[1])}^2@{factor(it[2])}$'
          right: {value: '[r, s]'}
          wrong:
            - value: '[s, r]'
              why: That has the right zeros, but it would touch the axis at $@{s}$ and cross at $@{r}$.
            - value: '[-r, -s]'
              why: That copies the signs of the intercepts into the factors, which puts the zeros at $@{-r}$ and $@{-s}$.
            - value: '[-s, -r]'
              why: That reverses both signs and also squares the factor meant for the crossing point.
        verify: f(x) = (x - answer[1])^2 * (x - answer[2]); f(r) == 0 and f(s) == 0 and f(r - 0.1) * f(r + 0.1) > 0
        steps:
          - title: Turn the intercepts into factors
            text: |
              The graph meets the $x$-axis at $@{s}$ and $@{r}$. The factors that are zero there are $@{factor(s)}$ and $@{factor(r)}$.
          - title: Decide which factor is squared
            text: |
              At $@{r}$ the curve turns back without changing sign, as a square does.
              $$f(x) = @{factor(r)}^2@{factor(s)}$$
          - title: Check the y-intercept
            text: |
              This rule gives $(@{-r})^2(@{-s}) = @{-r^2 * s}$ at $x = 0$, which agrees with the graph.
        takeaway: A graph crosses the axis at a single factor and turns back at a squared one.
      - id: vertex-after-shift
        title: A vertex after a translation
        skill: 6
        kind: chain
        variants:
          - {h: 3, c: 14, s: 5, t: 2}
          - {h: 4, c: 9, s: 7, t: 3}
          - {h: 5, c: 31, s: 2, t: 8}
        let:
          k: c - h^2
        prompt: |
          The function $f$ is defined by $f(x) = @{poly([1, -2 * h, c])}$, and $g(x) = f(x + @{s}) - @{t}$. What is the vertex of the graph of $y = g(x)$ in the $xy$-plane?
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[h - s, k - t]'}
          wrong:
            - value: '[h + s, k - t]'
              why: That moves the graph right. Adding @{s} to the input moves it left.
            - value: '[h - s, c - t]'
              why: That takes @{c} as the minimum of $f$, but it is the $y$-intercept.
            - value: '[-s, -t]'
              why: That would be right only if the vertex of $f$ were the origin.
        verify: g(x) = (x + s)^2 - 2 * h * (x + s) + c - t; g(answer[1] - 1) == g(answer[1] + 1) and g(answer[1]) == answer[2]
        steps:
          - title: Find the vertex of the original function
            text: |
              Completing the square adds and subtracts @{h^2}.
              $$f(x) = (x - @{h})^2 @{signed(k)}$$
              So the vertex of $f$ is $(@{h}, @{k})$.
          - title: Follow the change to the input
            text: |
              The function $g$ is least when it hands $f$ the input @{h}. That needs $x + @{s} = @{h}$, so $x = @{h - s}$.
          - title: Follow the change to the output
            text: |
              Every output is lowered by @{t}, and $@{k} - @{t} = @{k - t}$. The vertex is $(@{h - s}, @{k - t})$.
        takeaway: To translate a parabola, move its vertex instead of expanding the new rule.
      - id: rational-from-graph
        title: An equation for a graph in two pieces
        skill: 5
        kind: chain
        variants:
          - {a: 2, z: 4, v: -2}
          - {a: 2, z: -6, v: 3}
          - {a: 3, z: 2, v: -3}
        let:
          Y: a * z / v
        prompt: |
          The graph of the rational function $y = f(x)$ is shown, with its intercepts marked. The function is undefined at the dashed line. Which equation could define $f$?
        figures:
          - alt: A curve in two branches lies on either side of the dashed line x = @{v}. It crosses the axes at (@{z}, 0) and (0, @{Y}).
            plot: |
              x -7..7 "x" step=1
              y -8..10 "y" step=2
              axes height=200
              vline @{v}
              fn @{a}*(x - (@{z}))/(x - (@{v}))
              point @{z},0
              point 0,@{Y}
        choice:
          show: '$f(x) = \dfrac{@{poly([it[1], -it[1] * it[2]])}}{@{poly([1, -it[3]])}}$'
          right: {value: '[a, z, v]'}
          wrong:
            - value: '[a, v, z]'
              why: That swaps the roles of top and bottom. It is zero at $@{v}$ and undefined at $@{z}$.
            - value: '[a, -z, -v]'
              why: That reverses both signs, so it is zero at $@{-z}$ and undefined at $@{-v}$.
            - value: '[1, z, v]'
              why: That has the right zero and gap, but its $y$-intercept is $@{frac(z, v)}$.
        verify: f(x) = answer[1] * (x - answer[2]) / (x - answer[3]); abs(f(z + 1e-9)) < 1e-6 and abs(f(v + 1e-6)) > 1000 and near(f(0), a * z / v)
        steps:
          - title: Get the denominator from the dashed line
            text: |
              The function has no value at $x = @{v}$, so the denominator is zero there. It is $@{poly([1, -v])}$.
          - title: Get the numerator from the x-intercept
            text: |
              A fraction is zero only when its top is, and that happens at $x = @{z}$.
              $$f(x) = \frac{a@{factor(z)}}{@{poly([1, -v])}}$$
          - title: Fix the scale with the y-intercept
            text: |
              The graph passes through $(0, @{Y})$.
              $$a \cdot \frac{@{-z}}{@{-v}} = @{Y}$$
              So $a = @{a}$, and the numerator is $@{poly([a, -a * z])}$.
        takeaway: The numerator's zeros are x-intercepts, and the denominator's zeros are breaks in the graph.
      - id: zeros-after-shift
        title: The intercepts of a shifted cubic
        skill: 6
        kind: chain
        variants:
          - {a: 6, b: 2, c: 7, h: 4}
          - {a: 3, b: 8, c: 5, h: 6}
          - {a: 9, b: 4, c: 3, h: 2}
        let:
          S: a - b + c / 2
        prompt: |
          $$f(x) = (x - @{a})(x + @{b})(2x - @{c})$$
          The function $g$ is defined by $g(x) = f(x - @{h})$. What is the sum of the $x$-coordinates of the $x$-intercepts of the graph of $y = g(x)$, as a decimal?
        number:
          answer: S + 3 * h
          slips:
            - value: S - 3 * h
              why: That moves the zeros left. Subtracting @{h} from the input moves the graph right.
            - value: S + h
              why: That adds @{h} to the sum once, but each of the three zeros moves by @{h}.
        verify: 'g(x) = (x - h - a) * (x - h + b) * (2 * (x - h) - c); near(answer, sumOf(z(k) = g(k / 2) == 0 ? k / 2 : 0, -60, 60))'
        steps:
          - title: Find the zeros of f
            text: |
              Each factor gives one. They are $@{a}$, $-@{b}$ and, from $2x = @{c}$, the value @{c / 2}.
          - title: Move them to the zeros of g
            text: |
              The function $g$ is zero when $x - @{h}$ is a zero of $f$, so each zero grows by @{h}. They become $@{a + h}$, $@{h - b}$ and $@{c / 2 + h}$.
          - title: Add the new zeros
            text: |
              These three are the intercepts of the graph of $g$.
              $$@{a + h} @{signed(h - b)} + @{c / 2 + h} = @{S + 3 * h}$$
        takeaway: A horizontal translation moves every zero by the same amount.
      - id: shift-for-three-intercepts
        title: A shift that changes the intercepts
        skill: 6
        kind: chain
        variants:
          - {H: 7, L: 3, m: 1}
          - {H: -2, L: -6, m: -1}
          - {H: 5, L: 1, m: 2}
        prompt: |
          The graph of the cubic function $y = f(x)$ is shown, with its turning points marked. For which value of $k$ does the equation $f(x) + k = 0$ have exactly three distinct real solutions?
        figures:
          - alt: A cubic curve rises to a peak at (@{m - 1}, @{H}), falls to a valley at (@{m + 1}, @{L}), and rises again.
            plot: |
              x -4..5 "x" step=1
              y @{L - 4}..@{H + 3} "y" step=1
              axes height=200
              fn (x - (@{m}))^3 - 3*(x - (@{m})) + (@{(H + L) / 2})
              point @{m - 1},@{H}
              point @{m + 1},@{L}
        choice:
          show: '$@{it}$'
          right: {value: -(L + 1)}
          wrong:
            - value: L + 1
              why: That is a height that the curve reaches three times, but the equation says $f(x) = -k$.
            - value: -H
              why: That asks for the height of the peak, which the curve reaches only twice.
            - value: -L
              why: That asks for the height of the valley, which the curve reaches only twice.
        verify: g(x) = (x - m)^3 - 3 * (x - m) + (H + L) / 2 + answer; countOf(c(j) = g(j / 10 + 0.03) * g(j / 10 + 0.13) < 0, -80, 80) == 3
        steps:
          - title: Read the equation as a height
            text: |
              It says $f(x) = -k$, so its solutions are where the curve meets the horizontal line $y = -k$.
          - title: Find the heights that are reached three times
            text: |
              The line must pass below the peak and above the valley. At either turning height, two of the crossings merge into one.
              $$@{L} < -k < @{H}$$
          - title: Turn that into a range for k
            text: |
              Multiplying by $-1$ reverses the order.
              $$@{-H} < k < @{-L}$$
              The only value offered that lies strictly inside is $@{-(L + 1)}$.
        takeaway: Count the solutions of f(x) = c by sliding a horizontal line past the turning points.
      - id: undo-a-translation
        title: The function before it was moved
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 3, c: 1, h: 2, k: 5}
          - {a: 3, b: 4, c: 6, h: 1, k: 7}
          - {a: 2, b: 7, c: 4, h: 3, k: 2}
        let:
          C: a * h^2 - b * h + c
        prompt: |
          In the $xy$-plane, the graph of $y = f(x)$ is translated @{plural(h, "unit")} to the right and @{k} units down. The result is the graph of $y = @{poly([a, -b, c])}$. Which equation defines $f$?
        choice:
          show: '$f(x) = @{poly(it)}$'
          right: {value: '[a, 2 * a * h - b, C + k]'}
          wrong:
            - value: '[a, -2 * a * h - b, a * h^2 + b * h + c - k]'
              why: That moves the result right and down a second time. Getting back to $f$ takes the opposite moves.
            - value: '[a, -2 * a * h - b, a * h^2 + b * h + c + k]'
              why: That replaces $x$ with $x - @{h}$, which moves the graph right instead of back to the left.
            - value: '[a, 2 * a * h - b, C - k]'
              why: That moves the graph back to the left, but lowers it again instead of raising it.
        verify: sameFn(f(x) = answer * [(x - h)^2, x - h, 1] - k, g(x) = a * x^2 - b * x + c)
        steps:
          - title: Decide which way to move
            text: |
              The given equation is the graph after the translation. To recover $f$, move it @{h} to the left and @{k} up.
          - title: Move it left
            text: |
              Replace every $x$ with $x + @{h}$, and expand.
              $$\begin{aligned} &@{a}(x + @{h})^2 - @{b}(x + @{h}) + @{c} \\ &= @{poly([a, 2 * a * h, a * h^2])} \\ &\qquad - @{b}x - @{b * h} + @{c} \\ &= @{poly([a, 2 * a * h - b, C])} \end{aligned}$$
          - title: Move it up
            text: |
              Adding @{k} changes only the constant term.
              $$f(x) = @{poly([a, 2 * a * h - b, C + k])}$$
        takeaway: When you are given the translated graph, apply the opposite moves to recover the original.
