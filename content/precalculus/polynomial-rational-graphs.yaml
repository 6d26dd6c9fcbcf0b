skills:
  - Tell how a polynomial's graph ends from its leading term
  - Rebuild a polynomial from its zeros and their multiplicities
  - Tell a rational function's holes from its vertical asymptotes
  - Find horizontal and slant asymptotes
  - Solve polynomial inequalities with a sign chart
  - Solve rational inequalities and write the solution as intervals
lessons:
  - id: ends-and-zeros
    title: Ends and Zeros
    cards:
      - title: The leading term sets the ends
        text: |
          Far from the origin, a polynomial behaves like its **leading term** $ax^n$, the one with the highest power.

          The right end goes up if $a > 0$ and down if $a < 0$. The left end goes the **same** way if $n$ is even, and the **opposite** way if $n$ is odd. In between, the graph turns at most $n - 1$ times.

          For a product, multiply the leading terms of the factors. So $(3x + 1)^2(x - 4)$ leads with $9x^3$, and goes down on the left and up on the right.
      - title: Cross, touch or flatten
        text: |
          A factor $(x - r)^m$ gives a zero at $r$ with **multiplicity** $m$. The graph crosses the axis there if $m$ is odd, flattening as it does so if $m \ge 3$. It touches and turns back if $m$ is even.

          This graph crosses at $-2$ and touches at 1, so its simplest formula is
          $$y = a(x + 2)(x - 1)^2$$
          One more point fixes $a$. The intercept $(0, 4)$ gives $4 = 2a$, so $a = 2$.
        figures:
          - alt: A cubic crosses the x-axis at −2, passes through (0, 4), and touches the axis at 1.
            plot: |
              x -3..3 "x" step=1
              y -4..10 "y" step=2
              fn 2*(x + 2)*(x - 1)^2
              point 0,4
    problems:
      - id: four-pairs-of-ends
        title: The ends of four polynomials
        skill: 1
        prompt: |
          Match each polynomial to the directions of its graph at the far left and the far right.
        match:
          - left: $9x^2 - x^5$
            right: Left up, right down
            why: The leading term is $-x^5$, although it is written last.
          - left: $(2 - x)^2(x^2 - 9)$
            right: Both ends up
            why: Squaring $-x$ removes its sign, so the leading term is $x^4$.
          - left: $x(1 - x)^3$
            right: Both ends down
            why: Cubing $-x$ keeps its sign, so the leading term is $-x^4$.
          - left: $x(3 - x)(1 - 2x)$
            right: Left down, right up
            why: The two negative coefficients multiply to give $2x^3$.
        verify: 'ends(s) = [sign(at(s, -100)), sign(at(s, 100))]; ends("9*x^2 - x^5") == [1, -1] and ends("(2 - x)^2*(x^2 - 9)") == [1, 1] and ends("x*(1 - x)^3") == [-1, -1] and ends("x*(3 - x)*(1 - 2*x)") == [-1, 1]'
        steps:
          - title: Find each leading term without expanding
            text: |
              The sum leads with $-x^5$. In the products, keep only the highest power in each factor.
              $$\begin{aligned} (-x)^2(x^2) &= x^4 \\ x(-x)^3 &= -x^4 \\ x(-x)(-2x) &= 2x^3 \end{aligned}$$
          - title: Use the sign for the right end
            text: |
              Powers of a large positive number are positive. So $x^4$ and $2x^3$ go up on the right, while $-x^4$ and $-x^5$ go down.
          - title: Use the degree for the left end
            text: |
              The fourth powers do the same at both ends. The odd powers reverse, so on the left $-x^5$ goes up and $2x^3$ goes down.
        takeaway: The sign of the leading term sets the right end, and its degree says whether the left end matches.
      - id: formula-from-a-graph
        title: A formula for a graph
        skill: 2
        variants:
          - {p: -1, q: 2, s: -1}
          - {p: 2, q: -1, s: -1}
          - {p: -2, q: 1, s: 1}
        prompt: |
          Which polynomial has this graph?
        figures:
          - alt: 'A curve touches the x-axis at @{p} and crosses it at @{q}. It goes @{s > 0 ? "down on the left and up" : "up on the left and down"} on the right.'
            plot: |
              x -4..4 "x" step=1
              y -6..6 "y" step=2
              fn (@{s})*(x - (@{p}))^2*(x - (@{q}))
        choice:
          show: $@{coef(it[1])}@{factor(it[2])}^2@{factor(it[3])}$
          right: {value: '[s, p, q]'}
          wrong:
            - value: '[s, q, p]'
              why: That squares the factor for the crossing. A squared factor keeps its sign, so it belongs where the graph touches.
            - value: '[-s, p, q]'
              why: The zeros are right, but that leading sign turns the whole graph upside down.
            - value: '[s, -p, -q]'
              why: That writes a zero $r$ as the factor $x + r$. The factor that vanishes at $r$ is $x - r$.
        verify: 'g(x) = answer[1] * (x - answer[2])^2 * (x - answer[3]); g(p) == 0 and g(q) == 0 and g(p - 0.1) * g(p + 0.1) > 0 and sign(g(50)) == s'
        steps:
          - title: Turn each intercept into a factor
            text: |
              The graph meets the $x$-axis at $@{p}$ and $@{q}$, so the factors are $@{factor(p)}$ and $@{factor(q)}$.
          - title: Choose the powers from the shape at each zero
            text: |
              The graph turns back at $@{p}$, so that factor is squared. It passes straight through at $@{q}$, so that one appears once.
          - title: Fix the sign from the right end
            text: |
              Both factors are positive far to the right, where the graph goes @{s > 0 ? "up" : "down"}. So the polynomial is
              $$@{coef(s)}@{factor(p)}^2@{factor(q)}$$
        takeaway: Intercepts give the factors, touching or crossing gives their powers, and one end gives the sign.
      - id: leading-term-from-a-graph
        title: A possible leading term
        skill: 1
        kind: chain
        prompt: |
          The graph shows all the turning points of a polynomial. Which of these could be its leading term?
        figures:
          - alt: A curve comes down from the upper left, has a valley, a peak, a valley and a peak, all above the x-axis, and then falls through the axis to the lower right.
            plot: |
              x -3..3 "x" bare
              y -5..12 "y" bare
              fn 5 - x*(x^2 - 1)*(x^2 - 4)
        choice:
          right: $-x^5$
          wrong:
            - text: $-x^3$
              why: The ends fit, but a cubic turns at most twice, and this graph turns four times.
            - text: $-x^4$
              why: That takes the number of turns as the degree. An even degree sends both ends the same way.
            - text: $x^5$
              why: That reads the sign from the left end. A positive leading coefficient sends the right end up.
        steps:
          - title: Compare the two ends
            text: |
              They point in opposite directions, so the degree is odd. The right end goes down, so the leading coefficient is negative.
          - title: Count the turns to bound the degree
            text: |
              There are two valleys and two peaks. Degree $n$ allows at most $n - 1$ turns, so $n \ge 5$.
          - title: Combine the conditions
            text: |
              We need a negative term of odd degree at least 5, such as $-x^5$. Having only one $x$-intercept does not make the degree any lower.
        takeaway: The ends tell you whether the degree is even or odd, and the turning points tell you the least that it can be.
      - id: value-from-zeros
        title: A value from the zeros and one point
        skill: 2
        kind: chain
        variants:
          - {p: -1, q: 2, a: 3, c: 3}
          - {p: -2, q: 1, a: -2, c: 2}
          - {p: -3, q: 2, a: 0.5, c: 4}
        let:
          B: p * q^3
        prompt: |
          A polynomial $f$ of degree 4 has just two $x$-intercepts. Its graph crosses the axis at $@{p}$ without flattening, and flattens to horizontal as it crosses at @{q}. Its $y$-intercept is $@{a * B}$. What is $f(@{c})$?
        number:
          answer: a * (c - p) * (c - q)^3
          slips:
            - value: (c - p) * (c - q)^3
              why: That assumes a leading coefficient of 1, which gives the wrong $y$-intercept.
            - value: a * B * (c - p) * (c - q)^3
              why: That uses the $y$-intercept as the leading coefficient. The factors also contribute at $x = 0$.
            - value: a * B / (p^3 * q) * (c - p)^3 * (c - q)
              why: That cubes the wrong factor. The triple zero is where the graph flattens.
        verify: 'near(answer / (a * p * q^3), at("(x - p) * (x - q)^3", c) / at("(x - p) * (x - q)^3", 0))'
        steps:
          - title: Share the degree between the two zeros
            text: |
              A plain crossing has multiplicity 1, and a flattened one has at least 3. That uses up the whole degree.
              $$f(x) = a@{factor(p)}@{factor(q)}^3$$
          - title: Use the intercept to find the scale
            text: |
              At $x = 0$, the factors give $(@{-p})(@{-q})^3 = @{B}$.
              $$a = \frac{@{a * B}}{@{B}} = @{a}$$
          - title: Evaluate the finished formula
            text: |
              At $x = @{c}$, the two brackets are @{c - p} and @{c - q}.
              $$f(@{c}) = @{a} \times @{c - p} \times @{c - q}^3 = @{a * (c - p) * (c - q)^3}$$
        takeaway: Zeros and multiplicities fix a polynomial only up to a constant factor, which one more point supplies.
      - id: least-degree-with-symmetry
        title: The least degree of a symmetric graph
        skill: 2
        kind: chain
        variants:
          - {T: [2], C: [5], says: 'touches the axis without crossing at 2, and crosses it at 5'}
          - {T: [1, 4], C: [3], says: 'touches the axis without crossing at 1 and 4, and crosses it at 3'}
          - {T: [3], C: [1, 6], says: 'touches the axis without crossing at 3, and crosses it at 1 and 6'}
        let:
          R: 2 * count(T) + count(C)
        prompt: |
          A polynomial satisfies $f(-x) = -f(x)$ for every $x$. On the positive $x$-axis, its graph @{says}. What is the least degree that it can have?
        number:
          answer: 2 * R + 1
          slips:
            - value: R
              why: That counts only the positive zeros. The symmetry gives each a partner on the negative side.
            - value: 2 * R
              why: That misses the zero at the origin, which $f(0) = -f(0)$ forces.
            - value: 2 * (count(T) + count(C)) + 1
              why: That counts every zero once. A zero at which the graph only touches has multiplicity at least 2.
        verify: 'g(x) = x * prod((x^2 - T .^ 2) .^ 2) * prod(x^2 - C .^ 2); near(g(-7), -g(7)) and near(answer, log10(g(1e5) / g(1e4)), 0.001)'
        steps:
          - title: Give each known zero its least multiplicity
            text: |
              A touch needs at least 2 and a crossing at least 1. The positive zeros therefore need $2 \times @{count(T)} + @{count(C)} = @{R}$ linear factors.
          - title: Use the symmetry to find more zeros
            text: |
              The function is odd, so a half turn about the origin copies each touch and crossing to the negative side. That takes @{R} more factors.
          - title: Check the center of the symmetry
            text: |
              Putting in $x = 0$ gives $f(0) = -f(0)$, so 0 is a zero too. The product of all these factors is odd and fits the description.
              $$@{R} + @{R} + 1 = @{2 * R + 1}$$
        takeaway: The degree is at least the sum of the multiplicities of all the zeros, including those that a symmetry forces.
  - id: holes-and-asymptotes
    title: Holes and Asymptotes
    cards:
      - title: Factor before you decide
        text: |
          A rational function is undefined wherever its denominator is 0. Factor and cancel to see what the graph does there.

          If the factor is **still in the denominator**, there is a **vertical asymptote**. If it has gone from the denominator, there is only a **hole**, whose height comes from the reduced formula.
          $$\frac{x - 3}{(x - 3)(x - 1)} = \frac{1}{x - 1}, \quad x \ne 3$$
          This graph has the asymptote $x = 1$ and a hole at $(3, \tfrac12)$.
        figures:
          - alt: The graph of 1 over (x − 1) has a dashed vertical asymptote at x = 1 and an open circle at (3, 0.5).
            plot: |
              x -2..5 "x" step=1
              y -3..3 "y" step=1
              fn 1/(x - 1)
              vline 1
              point 3,0.5 open
      - title: Compare degrees for the far ends
        text: |
          If the numerator has the lower degree, the graph approaches $y = 0$. If the degrees are equal, the **horizontal asymptote** is the ratio of the leading coefficients.

          If the numerator's degree is higher by one, divide. The quotient is a **slant asymptote**, since the leftover fraction fades away.
          $$\frac{x^2 + 1}{x - 1} = x + 1 + \frac{2}{x - 1}$$
          Here it is $y = x + 1$. These asymptotes describe only the far ends, so a graph may cross them on the way.
    problems:
      - id: far-ends-of-quotients
        title: The far ends of four quotients
        skill: 4
        prompt: |
          Match each function to the line that its graph approaches as $x \to \infty$.
        match:
          - left: $\frac{6x + 1}{2x^2 + 5}$
            right: $y = 0$
            why: The denominator has the higher degree, so it outgrows the numerator.
          - left: $\frac{6x^2 + 1}{2 - 3x^2}$
            right: $y = -2$
            why: The leading coefficients are 6 and $-3$.
          - left: $\frac{(3x + 1)^2}{3x^2 + 2}$
            right: $y = 3$
            why: The numerator leads with $9x^2$ once it is squared.
          - left: $\frac{6x^3 + 1}{2x^2 + 5}$
            right: $y = 3x$
            why: Division gives the quotient $3x$ and a remainder of lower degree than the denominator.
        verify: 'abs(at("(6*x + 1)/(2*x^2 + 5)", 1e6)) < 1e-4 and near(at("(6*x^2 + 1)/(2 - 3*x^2)", 1e6), -2) and near(at("(3*x + 1)^2/(3*x^2 + 2)", 1e8), 3) and abs(at("(6*x^3 + 1)/(2*x^2 + 5) - 3*x", 1e5)) < 1e-3'
        steps:
          - title: Compare the degrees above and below
            text: |
              With degree 1 over degree 2, the quotient behaves like $3/x$, which fades to 0.
          - title: Divide leading terms where the degrees tie
            text: |
              Take the highest power wherever it is written, and square the 3 along with its $x$.
              $$\frac{6x^2}{-3x^2} = -2, \quad \frac{9x^2}{3x^2} = 3$$
          - title: Divide fully where the numerator is ahead
            text: |
              Subtracting $3x(2x^2 + 5)$ from $6x^3 + 1$ leaves $1 - 15x$. So that function is
              $$3x + \frac{1 - 15x}{2x^2 + 5}$$
              The fraction fades, leaving $y = 3x$.
        takeaway: The gap between the two degrees decides whether a rational graph levels off at zero, levels off elsewhere or slants.
      - id: height-of-a-hole
        title: The height of a missing point
        skill: 3
        variants:
          - {h: 3, p: -5, q: 1}
          - {h: 2, p: -4, q: -2}
          - {h: -1, p: 5, q: -3}
        prompt: |
          The graph of this function has one hole. What is its $y$-coordinate?
          $$f(x) = \frac{@{poly([1, -h - p, h * p])}}{@{poly([1, -h - q, h * q])}}$$
        number:
          answer: (h - p) / (h - q)
          slips:
            - value: h
              why: That is the hole's $x$-coordinate. Put it into the reduced formula to get the height.
            - value: '0'
              why: The numerator is 0 there, but so is the denominator, so the nearby values need not be small.
            - value: '1'
              why: That is the height of the horizontal asymptote, which describes only the far ends.
        verify: 'near(answer, limit("(x^2 - (h + p) * x + h * p) / (x^2 - (h + q) * x + h * q)", h), 0.0001)'
        steps:
          - title: Factor the numerator and the denominator
            text: |
              A hole comes from a factor that they share.
              $$f(x) = \frac{@{factor(h)}@{factor(p)}}{@{factor(h)}@{factor(q)}}$$
          - title: Cancel, and note the input that is lost
            text: |
              The shared factor is 0 at $x = @{h}$. Everywhere else,
              $$f(x) = \frac{@{poly([1, -p])}}{@{poly([1, -q])}}$$
          - title: Evaluate the reduced formula there
            text: |
              It gives the height that the graph approaches from both sides.
              $$\frac{@{h} @{signed(-p)}}{@{h} @{signed(-q)}} = @{(h - p) / (h - q)}$$
        takeaway: A canceled factor locates a hole, and the reduced formula gives its height.
      - id: partly-canceled-factors
        title: Factors that appear above and below
        skill: 3
        prompt: |
          Match each input to what the graph of $f$ has there.
          $$f(x) = \frac{x^2(x - 2)(x + 1)(x - 5)}{x(x - 2)^2(x + 1)}$$
        match:
          - left: $x = 0$
            right: A hole on the $x$-axis
            why: The denominator's $x$ cancels, and the spare $x$ above makes the height 0.
          - left: $x = 2$
            right: A vertical asymptote
            why: One copy of $x - 2$ is left in the denominator after canceling.
          - left: $x = -1$
            right: A hole below the $x$-axis
            why: The factor cancels completely, and the reduced formula gives $-2$.
          - left: $x = 5$
            right: An $x$-intercept
            why: Only the numerator is 0, so the point really is on the graph.
        verify: 's = "x^2*(x - 2)*(x + 1)*(x - 5)/(x*(x - 2)^2*(x + 1))"; abs(at(s, 1e-6)) < 1e-4 and abs(at(s, 2.000001)) > 1e5 and near(limit(s, -1), -2, 0.001) and at(s, 5) == 0'
        steps:
          - title: List the excluded inputs before canceling
            text: |
              The denominator is 0 at 0, 2 and $-1$, so the graph has no point at any of them. At 5, only the numerator is 0, which gives an intercept.
          - title: Cancel one copy at a time
            text: |
              For all the allowed inputs,
              $$f(x) = \frac{x(x - 5)}{x - 2}$$
              The factor $x - 2$ survives below, so $x = 2$ is an asymptote.
          - title: Find the heights of the other two gaps
            text: |
              The reduced formula gives 0 at $x = 0$. At $x = -1$, it gives
              $$\frac{(-1)(-6)}{-3} = -2$$
        takeaway: A shared factor makes a hole only if every copy of it cancels from the denominator.
      - id: slant-by-division
        title: The line that a quotient approaches
        skill: 4
        variants:
          - {a: 2, b: 3, c: 4, r: 2}
          - {a: 3, b: -5, c: 6, r: 1}
          - {a: 2, b: 1, c: -7, r: -3}
        let:
          k: b + a * r
        prompt: |
          What is the slant asymptote of this function?
          $$f(x) = \frac{@{poly([a, b, c])}}{@{poly([1, -r])}}$$
        choice:
          show: $y = @{poly(it)}$
          right: {value: '[a, k]'}
          wrong:
            - value: '[a, 0]'
              why: The leading terms give only the slope. The division has one more step, which gives the constant.
            - value: '[a, b]'
              why: That divides by $x$ alone. The constant in the denominator also shifts the line.
            - value: '[a, b - a * r]'
              why: That adds the $x$ terms in the long division, where they should be subtracted.
        verify: 'abs(at("(a * x^2 + b * x + c) / (x - r)", 1e5) - answer[1] * 1e5 - answer[2]) < 0.01'
        steps:
          - title: Start a long division with the leading terms
            text: |
              The quotient begins with $@{a}x$. Subtracting $@{a}x@{factor(r)} = @{poly([a, -a * r, 0])}$ from the numerator leaves $@{poly([k, c])}$.
          - title: Divide once more
            text: |
              The next term is $@{k}$. Subtracting $@{k}@{factor(r)}$ leaves the remainder @{c + k * r}.
              $$f(x) = @{poly([a, k])} + \frac{@{c + k * r}}{@{poly([1, -r])}}$$
          - title: Drop the part that fades
            text: |
              The fraction approaches 0 at both ends, so the graph closes in on $y = @{poly([a, k])}$.
        takeaway: A slant asymptote is the whole quotient of the division, including its constant term.
      - id: crossing-an-asymptote
        title: Where a graph meets its own asymptote
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 5, c: -7, p: 1, q: 4}
          - {a: 3, b: 2, c: 19, p: -1, q: 3}
          - {a: 4, b: 10, c: 6, p: 2, q: 5}
        let:
          X: (a * q - c) / (b - a * p)
        prompt: |
          At what value of $x$ does the graph of this function cross its horizontal asymptote?
          $$f(x) = \frac{@{poly([a, b, c])}}{@{poly([1, p, q])}}$$
        number:
          answer: X
          slips:
            - value: a
              why: That is the height of the asymptote. The question asks for the input at which $f$ has that height.
            - value: (q - c) / (b - p)
              why: That multiplies only the $x^2$ of the denominator by @{a}. All three terms must be multiplied.
        verify: 's = "(a * x^2 + b * x + c) / (x^2 + p * x + q)"; near(at(s, answer), at(s, 1e9))'
        steps:
          - title: Find the height of the asymptote
            text: |
              The degrees are equal, so it is the ratio of the leading coefficients, $y = @{a}$.
          - title: Set the function equal to that height
            text: |
              Multiply $f(x) = @{a}$ by the denominator, which is never 0 here.
              $$\begin{aligned} &@{poly([a, b, c])} \\ &= @{poly([a, a * p, a * q])} \end{aligned}$$
          - title: Solve what is left
            text: |
              The squares cancel, leaving $@{b - a * p}x = @{a * q - c}$. So the crossing is at $x = @{X}$.
        takeaway: A horizontal asymptote is not a barrier, and you find a crossing by setting the function equal to its height.
  - id: sign-charts
    title: Inequalities and Sign Charts
    cards:
      - title: Signs change only at zeros
        text: |
          To solve a polynomial inequality, move everything to one side and factor. The zeros cut the number line into intervals, and the sign is constant on each. Test one value in each interval to make a **sign chart**.

          For $(x + 1)(x - 2) \le 0$, the test values $-2$, 0 and 3 give the signs shown. The zeros satisfy $\le$ too, so the solution is $[-1, 2]$.

          The sign does not change at a zero of even multiplicity.
        figures:
          - alt: On a number line, the sign is plus to the left of −1, minus from −1 to 2, and plus to the right of 2. The stretch from −1 to 2 is shaded.
            diagram: |
              numberline -3..4
              interval -1..2
              text -2,0.5 "+"
              text 0.5,0.5 "−"
              text 3,0.5 "+"
      - title: Do not multiply by an unknown sign
        text: |
          Multiplying or dividing an inequality by an expression in $x$ is unsafe, because that expression may be negative. Subtract instead, and make a single fraction.

          To solve $\frac{3}{x} \ge 1$, write
          $$\frac{3 - x}{x} \ge 0$$
          Chart the zeros of **both** the numerator and the denominator. The fraction is positive only between 0 and 3. It equals 0 at 3, but it is undefined at 0, so the solution is $(0, 3]$.
    problems:
      - id: cube-against-a-line
        title: When a cube exceeds a multiple
        skill: 5
        variants:
          - {r: 3}
          - {r: 2}
          - {r: 5}
        prompt: |
          Solve the inequality $x^3 > @{r^2}x$.
        choice:
          right:
            value: '"(x > -r and x < 0) or x > r"'
            text: $(-@{r}, 0) \cup (@{r}, \infty)$
          wrong:
            - value: '"x < -r or x > r"'
              text: $(-\infty, -@{r}) \cup (@{r}, \infty)$
              why: That divides by $x$ as if it were always positive. For negative $x$, the inequality reverses.
            - value: '"x < -r or (x > 0 and x < r)"'
              text: $(-\infty, -@{r}) \cup (0, @{r})$
              why: That starts the sign chart with a plus on the left, but three negative factors give a negative product.
            - value: '"x > r"'
              text: $(@{r}, \infty)$
              why: That requires all three factors to be positive. Two negative factors also give a positive product.
        verify: 'everywhere(f(x) = at(answer, x) == (x^3 > r^2 * x), -10, 10)'
        steps:
          - title: Compare with zero and factor
            text: |
              Subtract $@{r^2}x$, take out $x$, and split the difference of squares.
              $$x(x + @{r})(x - @{r}) > 0$$
          - title: Count the negative factors in each interval
            text: |
              An odd number of them makes the product negative.

              | Interval | Negative factors | Sign |
              |---|---|---|
              | $(-\infty, -@{r})$ | 3 | − |
              | $(-@{r}, 0)$ | 2 | + |
              | $(0, @{r})$ | 1 | − |
              | $(@{r}, \infty)$ | 0 | + |
          - title: Collect the positive intervals
            text: |
              The inequality is strict, so the zeros are left out. The solution is $(-@{r}, 0) \cup (@{r}, \infty)$.
        takeaway: Factor a variable out of an inequality instead of dividing by it.
      - id: quotient-with-a-square
        title: Integer solutions of a rational inequality
        skill: 6
        variants:
          - {p: -3, q: 4, m: 1}
          - {p: -2, q: 7, m: 3}
          - {p: -5, q: 6, m: -2}
        prompt: |
          How many integers satisfy this inequality?
          $$\frac{@{poly([1, -p])}}{@{factor(q)}@{factor(m)}^2} \le 0$$
        number:
          answer: q - p - 1
          slips:
            - value: q - p
              why: That keeps $x = @{m}$. The squared factor does not change the sign, but it still makes the denominator 0.
            - value: q - p + 1
              why: That includes both zeros of the denominator, where the fraction has no value.
            - value: q - p - 2
              why: That leaves out $x = @{p}$, where the fraction equals 0, which is allowed.
        verify: 'answer == countOf("x != q and x != m and (x - p) / ((x - q) * (x - m)^2) <= 0", -30, 30)'
        steps:
          - title: Decide which factors affect the sign
            text: |
              The square is never negative. So the fraction is negative only where $@{poly([1, -p])}$ and $@{poly([1, -q])}$ have opposite signs, between $@{p}$ and @{q}.
          - title: Examine each boundary value
            text: |
              At $@{p}$, the fraction is 0, which counts. At $@{m}$ and @{q}, it is undefined.
              $$[@{p}, @{m}) \cup (@{m}, @{q})$$
          - title: Count the integers in those intervals
            text: |
              There are @{q - p} integers from $@{p}$ to @{q - 1}. Removing $@{m}$ leaves @{q - p - 1}.
        takeaway: A zero of the denominator is never a solution, even when the sign is the same on both sides of it.
      - id: isolated-solution
        title: An inequality with a squared factor
        skill: 5
        kind: chain
        variants:
          - {p: -2, q: 1, m: 4}
          - {p: -4, q: 2, m: 5}
          - {p: -1, q: 3, m: 6}
        prompt: |
          Solve this inequality.
          $$(@{poly([1, -p - q, p * q])})@{factor(m)}^2 \le 0$$
        choice:
          right:
            value: '"(x >= p and x <= q) or x == m"'
            text: $[@{p}, @{q}] \cup \lbrace @{m} \rbrace$
          wrong:
            - value: '"x >= p and x <= q"'
              text: $[@{p}, @{q}]$
              why: That divides out the square as if it were always positive. It is 0 at @{m}, which satisfies the inequality.
            - value: '"x <= p or (x >= q and x <= m)"'
              text: $(-\infty, @{p}] \cup [@{q}, @{m}]$
              why: That alternates the sign at every zero. It does not change at the double zero @{m}.
            - value: '"x >= p and x <= m"'
              text: $[@{p}, @{m}]$
              why: That takes everything between the outer zeros, but the product is positive between @{q} and @{m}.
        verify: 'everywhere(f(x) = at(answer, x) == ((x^2 - (p + q) * x + p * q) * (x - m)^2 <= 0), -10, 10)'
        steps:
          - title: Factor completely to find every zero
            text: |
              The quadratic splits into two simple factors.
              $$@{factor(p)}@{factor(q)}@{factor(m)}^2 \le 0$$
          - title: Chart the sign from the right
            text: |
              The product is positive beyond @{m}, and stays positive across that double zero. It turns negative at @{q}, and positive again to the left of $@{p}$.
          - title: Add every point of equality
            text: |
              All three zeros satisfy $\le 0$. Two of them close the interval $[@{p}, @{q}]$, and @{m} is a solution all by itself.
        takeaway: When equality is allowed, a zero of even multiplicity can be an isolated solution.
      - id: quotient-against-a-number
        title: A quotient compared with a number
        skill: 6
        kind: chain
        variants:
          - {k: 2, q: 1, r: 6}
          - {k: 3, q: 2, r: 5}
          - {k: 2, q: -1, r: 4}
        let:
          b: (k - 1) * r - k * q
        prompt: |
          Solve this inequality.
          $$\frac{x + @{b}}{@{poly([1, -q])}} \ge @{k}$$
        choice:
          right:
            value: '"x > q and x <= r"'
            text: $(@{q}, @{r}]$
          wrong:
            - value: '"x <= r"'
              text: $(-\infty, @{r}]$
              why: That multiplies by the denominator as if it were always positive.
            - value: '"x >= q and x <= r"'
              text: $[@{q}, @{r}]$
              why: That includes $@{q}$, where the denominator is 0.
            - value: '"x < q or x >= r"'
              text: $(-\infty, @{q}) \cup [@{r}, \infty)$
              why: That assumes a plus sign at the far right of the chart. After subtracting @{k}, the numerator has a negative coefficient of $x$.
        verify: 'everywhere(f(x) = at(answer, x) == (x != q and (x + (k - 1) * r - k * q) / (x - q) >= k), -10, 10)'
        steps:
          - title: Bring everything into one fraction
            text: |
              Subtract @{k}, written over the same denominator.
              $$\frac{x + @{b} - @{k}@{factor(q)}}{@{poly([1, -q])}} \ge 0$$
              $$\frac{@{poly([1 - k, (k - 1) * r])}}{@{poly([1, -q])}} \ge 0$$
          - title: Compare the signs above and below
            text: |
              The numerator is positive for $x < @{r}$, and the denominator for $x > @{q}$. They are never both negative, so the fraction is positive only between those values.
          - title: Decide on the endpoints
            text: |
              The fraction is 0 at @{r}, which is allowed, and undefined at $@{q}$. The solution is $(@{q}, @{r}]$.
        takeaway: A sign chart compares with zero, so subtract first and combine into a single fraction.
      - id: inequality-from-a-graph
        title: A graph multiplied by a factor
        skill: 5
        kind: chain
        variants:
          - {p: -3, m: 1, c: 3}
          - {p: -2, m: 2, c: 4}
          - {p: -4, m: -1, c: 2}
        prompt: |
          The graph shows a cubic polynomial $f$. Solve the inequality
          $$(x - @{c})\,f(x) < 0$$
        figures:
          - alt: A cubic rises from the lower left, crosses the x-axis at @{p}, comes back down to touch it at @{m}, and rises again.
            plot: |
              x -5..5 "x" step=1
              y -8..12 "y" bare
              fn (x - (@{p}))*(x - (@{m}))^2 "f"
        choice:
          right:
            value: '"x > p and x < c and x != m"'
            text: $(@{p}, @{m}) \cup (@{m}, @{c})$
          wrong:
            - value: '"x > p and x < c"'
              text: $(@{p}, @{c})$
              why: That includes $@{m}$, where the product is 0 and so is not less than 0.
            - value: '"x < p"'
              text: $(-\infty, @{p})$
              why: That is where $f$ alone is negative. The other factor is negative there too, so the product is positive.
            - value: '"x < p or (x > m and x < c)"'
              text: $(-\infty, @{p}) \cup (@{m}, @{c})$
              why: That changes the sign at $@{m}$, where the graph only touches the axis.
        verify: 'everywhere(f(x) = at(answer, x) == ((x - c) * (x - p) * (x - m)^2 < 0), -10, 10)'
        steps:
          - title: Read the sign of the cubic from its graph
            text: |
              It is negative to the left of $@{p}$. To the right it is positive, except at $@{m}$, where it is 0.
          - title: Find where the two factors have opposite signs
            text: |
              The linear factor changes sign at @{c}.

              | Interval | $f(x)$ | $x - @{c}$ |
              |---|---|---|
              | $(-\infty, @{p})$ | − | − |
              | $(@{p}, @{m})$ | + | − |
              | $(@{m}, @{c})$ | + | − |
              | $(@{c}, \infty)$ | + | + |
          - title: Leave out the zeros
            text: |
              The two middle intervals work. They cannot be joined, since the product is 0 at $@{m}$.
              $$(@{p}, @{m}) \cup (@{m}, @{c})$$
        takeaway: A graph is a ready-made sign chart, and a touching point splits the solution of a strict inequality.
