skills:
  - Trace bisection on a bracket
  - Count the bisections that a tolerance needs
  - Improve a root estimate with Newton's method
  - Improve a root estimate with the secant method
  - Predict whether, and how fast, a fixed-point iteration converges
  - Explain why Newton's method crawls, cycles or diverges
lessons:
  - id: bisection
    title: Trapping a Root
    cards:
      - title: Keep the sign change
        text: |
          If a continuous $f$ has opposite signs at $a$ and $b$, a root lies between them. **Bisection** tests the midpoint, and keeps the half whose ends still differ in sign. It uses only signs, never sizes.

          For $x^2 - 3$ on $[1, 2]$, the value at 1.5 is negative, like that at 1, so the new bracket is $[1.5, 2]$.

          Continuity matters: a jump or a pole can also change the sign. And a discarded half may hold an even number of roots.
        figures:
          - alt: The curve x squared minus 3 is negative at 1 and at the midpoint 1.5, and positive at 2.
            plot: |
              x 0.5..2.5 "x" step=0.5
              y -3..2 "f(x)" step=1
              axes height=140
              fn x^2 - 3
              point 1,-2 "a"
              point 1.5,-0.75 "m" below-right
              point 2,1 "b"
      - title: The work is known in advance
        text: |
          Each bisection halves the bracket, whatever the function. After $n$ of them, its width is
          $$\frac{b - a}{2^n}$$
          The midpoint of that last bracket is within **half** of this width of a root.

          To shrink a bracket of width 1 to at most 0.01 takes $2^n \ge 100$. Round up to $n = 7$. Each extra decimal digit costs about 3.3 bisections.
    problems:
      - id: third-midpoint
        title: Three midpoints of a cubic
        skill: 1
        variants:
          - {c: 4}
          - {c: 6}
          - {c: 8}
        let:
          f1: 1.5^3 + 1.5 - c
          m2: 'f1 > 0 ? 1.25 : 1.75'
          f2: m2^3 + m2 - c
          m3: m2 - sign(f2) / 8
        prompt: |
          Bisection is applied to $f(x) = x^3 + x - @{c}$ on $[1, 2]$. Its first midpoint is 1.5. What is its **third** midpoint?
        number:
          answer: m3
          slips:
            - value: m2
              why: That is the second midpoint. Its sign decides where the third goes.
            - value: 2 * m2 - m3
              why: That keeps the wrong half at the second test. The ends of the bracket must differ in sign.
        verify: r = root(f(s) = s^3 + s - c, 1, 2); near(answer, floor(4 * r) / 4 + 1 / 8)
        steps:
          - title: Find the signs at the two ends
            text: |
              Here $f(1) = @{2 - c}$ and $f(2) = @{10 - c}$. A negative midpoint will replace the left end, and a positive one the right end.
          - title: Test the first midpoint
            text: |
              $$1.5^3 + 1.5 - @{c} = @{f1}$$
              This is @{f1 > 0 ? "positive" : "negative"}, so the bracket becomes $[@{m2 - 0.25}, @{m2 + 0.25}]$.
          - title: Test the second and halve again
            text: |
              $$@{m2}^3 + @{m2} - @{c} \approx @{fix(f2, 3)}$$
              The sign now changes on $[@{m3 - 0.125}, @{m3 + 0.125}]$, whose midpoint is @{m3}.
        takeaway: The midpoint replaces whichever end has the same sign as it does.
      - id: bisections-for-width
        title: Halvings for a narrow bracket
        skill: 2
        variants:
          - {a: 2, b: 5, k: 3}
          - {a: 10, b: 30, k: 4}
          - {a: 1, b: 7, k: 6}
        let:
          R: (b - a) * 10^k
          n: ceil(log2(R))
        prompt: |
          A root is bracketed by $[@{a}, @{b}]$. What is the fewest bisections that leave a bracket no wider than $10^{-@{k}}$?
        number:
          answer: n
          slips:
            - value: n - 1
              why: That rounds the count down, which leaves the bracket slightly too wide.
            - value: ceil(log2(10^k))
              why: That starts from a width of 1. This bracket starts @{b - a} wide.
            - value: ceil(log10(R))
              why: That gains a decimal digit at each step. A bisection gains only a factor of 2.
        verify: (b - a) / 2^answer <= 10^(-k) and (b - a) / 2^(answer - 1) > 10^(-k)
        steps:
          - title: Find the factor by which the bracket must shrink
            text: |
              It starts @{b - a} wide.
              $$\frac{@{b - a}}{10^{-@{k}}} = @{commas(R)}$$
          - title: Express that factor in halvings
            text: |
              After $n$ bisections the width has been divided by $2^n$.
              $$\log_2(@{commas(R)}) \approx @{fix(log2(R), 2)}$$
          - title: Round in the safe direction
            text: |
              With @{n - 1} bisections the factor is only @{commas(2^(n - 1))}, so @{n} are needed.
        takeaway: The number of bisections is the base-2 logarithm of the shrinking factor, rounded up.
      - id: which-root-is-found
        title: Three roots in one bracket
        skill: 1
        kind: chain
        variants:
          - {p: 1.3, q: 4.6, r: 6.7}
          - {p: 1.4, q: 3.3, r: 7.1}
          - {p: 0.7, q: 4.8, r: 6.4}
        let:
          K: 'q > 4 ? p : r'
        prompt: |
          The graphed function has roots at @{p}, @{q} and @{r}. Bisection starts on $[0, 8]$. What does it do?
        figures:
          - alt: The curve starts negative at 0, crosses upward at @{p}, downward at @{q} and upward at @{r}, and ends positive at 8.
            plot: |
              x 0..8 "x" step=2
              y -5..5 "f(x)" bare
              fn (x - @{p})*(x - @{q})*(x - @{r})/(3 + 0.4*(x - 4)^2)
        choice:
          show: It converges to @{it}
          right: {value: K}
          wrong:
            - value: q
              why: That root is nearest the first midpoint, but bisection looks only at signs, and discards its half.
            - value: p + r - K
              why: That root's half holds two roots, so its ends have the same sign and it is discarded.
            - value: '-1'
              text: It never settles
              why: Every step keeps a sign change in half the width, so the brackets must close on one root.
        verify: 'f(s) = (s - p) * (s - q) * (s - r); near(answer, iterate(g(s, k) = s - sign(f(s)) * 4 / 2^k, 4, 40))'
        steps:
          - title: Read the signs at the ends and the midpoint
            text: |
              The curve is below the axis at 0 and above it at 8. At the midpoint 4, it is @{q > 4 ? "above" : "below"} the axis.
          - title: Keep the half whose ends differ
            text: |
              That is the half from @{q > 4 ? "0 to 4" : "4 to 8"}. The other half has two crossings, which undo each other and go unseen.
          - title: See what is left to find
            text: |
              Only the root at @{K} remains, and a discarded half is never revisited.
        takeaway: Bisection finds one sign change, and silently drops roots that come in pairs.
      - id: bracketed-pole
        title: A bracket that closes on large values
        skill: 1
        prompt: |
          Bisection is run on $f(x) = \tan x - x$ over $[1, 2]$, where $f(1) \approx 0.56$ and $f(2) \approx -4.19$. The bracket closes in on 1.5708, but $|f|$ at its ends grows into the thousands. What is happening?
        choice:
          right: It has trapped a pole, where the sign changes
          wrong:
            - text: It has trapped a root where the curve is very steep
              why: At any root of a continuous function, the values at the ends must tend to zero as the bracket closes.
            - text: It has trapped a double root, where the curve is flat
              why: Near a double root the values are tiny, and they have the same sign on both sides.
            - text: Rounding made it keep the wrong half at some step
              why: These values are far larger than their rounding errors, so their signs are reliable.
        steps:
          - title: Check what the guarantee assumes
            text: |
              Opposite signs promise a root only if $f$ is continuous on the whole bracket.
          - title: Look at the function near the limit point
            text: |
              The cosine is zero at $\pi/2 \approx 1.5708$. The tangent is huge and positive just left of it, and huge and negative just right of it.
          - title: Interpret the result
            text: |
              Bisection has located that sign change correctly, but $f$ never passes through zero there. The growing values give this away.
        takeaway: After bisection, check that the function is actually small at the point found.
      - id: relative-tolerance-count
        title: Halvings for a relative tolerance
        skill: 2
        kind: chain
        variants:
          - {a: 0.01, b: 0.08, p: 0.1}
          - {a: 20, b: 500, p: 0.01}
          - {a: 5, b: 60, p: 1}
        let:
          T: a * p / 100
          R: (b - a) / (2 * T)
          n: ceil(log2(R))
        prompt: |
          A root lies somewhere in $[@{a}, @{b}]$. A program bisects a fixed number of times, and then reports the **midpoint** of its last bracket. What is the fewest bisections that guarantee a relative error of at most @{p}%, wherever the root is?
        number:
          answer: n
          slips:
            - value: n + 1
              why: That fits the whole bracket inside the tolerance. Its midpoint is within half a width of the root.
            - value: ceil(log2(R * a / b))
              why: That takes the percentage of the upper end. A root near the lower end allows less absolute error.
        verify: 'worst(k) = mean([a, a + (b - a) * 0.5^k]) / a - 1; worst(answer) <= p / 100 and worst(answer - 1) > p / 100'
        steps:
          - title: Find the most demanding place for the root
            text: |
              The smaller the root, the less absolute error it allows. At the lower end that is
              $$@{p / 100} \times @{a} = @{T}$$
          - title: Turn that into a bracket width
            text: |
              The midpoint is at most half a width from the root, so the bracket may be twice this wide. It must shrink by
              $$\frac{@{b} - @{a}}{@{2 * T}} = @{commas(R)}$$
          - title: Find the first power of 2 that is enough
            text: |
              Since $2^@{n - 1} = @{commas(2^(n - 1))}$ falls short and $2^@{n} = @{commas(2^n)}$ does not, it takes @{n} bisections.
        takeaway: For a relative tolerance, plan for the smallest root that the bracket could hold.
  - id: newton-and-secant
    title: Following a Straight Line
    cards:
      - title: Newton follows the tangent
        text: |
          **Newton's method** replaces $f$ by its tangent at the current estimate, and moves to where that line crosses zero:
          $$x_{n+1} = x_n - \frac{f(x_n)}{f'(x_n)}$$
          For $x^2 - 2$ from $x_0 = 2$, it gives $2 - 2/4 = 1.5$.

          Close to a simple root, convergence is **quadratic**: each error is about a constant times the square of the one before, so the correct digits roughly double.
        figures:
          - alt: The tangent to x squared minus 2 at x = 2 crosses the axis at 1.5, close to the root.
            plot: |
              x 1..2.5 "x" step=0.5
              y -1..4 "f(x)" step=1
              axes height=140
              fn x^2 - 2
              line 1.5,0 2.4,3.6 orange dashed
              point 2,2
              point 1.5,0
      - title: The secant needs no derivative
        text: |
          The **secant method** uses the line through the two most recent points, whatever their signs. Its slope stands in for the derivative:
          $$s = \frac{f(x_n) - f(x_{n-1})}{x_n - x_{n-1}}$$
          $$x_{n+1} = x_n - \frac{f(x_n)}{s}$$
          Through $(1, -1)$ and $(2, 3)$ the slope is 4, so the next estimate is $2 - 3/4 = 1.25$. It takes a few more steps than Newton's method, but each needs only one new function value.
    problems:
      - id: newton-from-graph
        title: A Newton step from a graph
        skill: 3
        variants:
          - {a: 4, F: 3, b: 6, G: 7}
          - {a: 3, F: 2, b: 5, G: 7}
          - {a: 5, F: 6, b: 6, G: 9}
        let:
          s: (G - F) / (b - a)
        prompt: |
          The dashed line is the tangent to $f$ at $x_0 = @{a}$, and both marked points lie on the grid. What is the next estimate, $x_1$, in Newton's method?
        figures:
          - alt: A rising curve passes through (@{a}, @{F}). Its tangent there also passes through (@{b}, @{G}).
            plot: |
              x 0..7 "x" step=1
              y -2..10 "f(x)" step=1
              axes height=220
              fn @{F + 3}*exp(@{s / (F + 3)}*(x - @{a})) - 3 "f"
              line @{a},@{F} @{b},@{G} orange dashed
              point @{a},@{F}
              point @{b},@{G}
        number:
          answer: a - F / s
          decimals: 2
          slips:
            - value: a + F / s
              why: That steps uphill. With a positive value and a positive slope, the zero is to the left.
            - value: a - s / F
              why: That divides the slope by the height. The distance to the axis is the height over the slope.
        verify: near((G - F) * (a - answer), F * (b - a))
        steps:
          - title: Read the function's value at the estimate
            text: |
              The tangent touches the curve at a height of @{F}, so $f(@{a}) = @{F}$.
          - title: Get the derivative from the tangent
            text: |
              It is the slope between the two marked points.
              $$\frac{@{G} - @{F}}{@{b} - @{a}} = @{s}$$
          - title: Slide down the tangent to the axis
            text: |
              Losing a height of @{F} at this slope takes a move to the left.
              $$x_1 = @{a} - \frac{@{F}}{@{s}} = @{fix(a - F / s, 2)}$$
        takeaway: A Newton step lands where the tangent crosses the axis, not where the curve does.
      - id: two-newton-steps
        title: Where two curves meet
        skill: 3
        kind: chain
        variants:
          - {c: 6}
          - {c: 7}
          - {c: 8}
        let:
          u: 1 - (exp(1) + 1 - c) / (exp(1) + 1)
          F: exp(u) + u - c
          D: exp(u) + 1
          w: u - F / D
        prompt: |
          To find where $y = e^x$ meets $y = @{c} - x$, Newton's method is applied to their difference, starting from $x_0 = 1$. What is $x_2$?
        number:
          answer: w
          decimals: 3
          slips:
            - value: u
              why: That is $x_1$, after only one step.
            - value: u - F / (exp(1) + 1)
              why: That reuses the first slope. Newton's method takes a new tangent at each estimate.
        verify: 'f(s) = c - s - exp(s); near(answer, iterate(g(s) = s - f(s) / slope(f, s), 1, 2), 1e-5)'
        steps:
          - title: Write the meeting as a root
            text: |
              The curves meet where their difference is zero.
              $$f(x) = e^x + x - @{c}$$
              $$f'(x) = e^x + 1$$
          - title: Follow the first tangent
            text: |
              At 1 the value is negative and the slope positive, so the step goes right.
              $$x_1 = 1 + \frac{@{fix(c - exp(1) - 1, 4)}}{3.7183} \approx @{fix(u, 4)}$$
          - title: Take a fresh tangent there
            text: |
              The curve bends upward, so that step overshot. The value is now @{fix(F, 4)}, and the slope is @{fix(D, 4)}.
              $$@{fix(u, 4)} - \frac{@{fix(F, 4)}}{@{fix(D, 4)}} \approx @{fix(w, 3)}$$
        takeaway: Move everything to one side first, and update both the value and the slope at every Newton step.
      - id: secant-for-target
        title: The next setting to try
        skill: 4
        variants:
          - {a: 20, A: 41, b: 30, B: 57, T: 65}
          - {a: 40, A: 90, b: 35, B: 82, T: 70}
          - {a: 10, A: 36, b: 18, B: 56, T: 50}
        let:
          s: (B - A) / (b - a)
        prompt: |
          A slow simulation predicts a chip temperature of @{A} °C at a power of @{a} W, and @{B} °C at @{b} W. You want the power that gives @{T} °C. What power does the secant method try next?
        choice:
          show: '$@{fix(it, 1)}$ W'
          right: {value: b - (B - T) / s}
          wrong:
            - value: b - B / s
              why: That aims for 0 °C. The function to be zeroed is the temperature minus its target.
            - value: b + (B - T) / s
              why: That adds the correction in place of subtracting it, and moves away from the target.
            - value: b - (B - T) * s
              why: That multiplies the miss by the slope. Degrees become watts when divided by degrees per watt.
        verify: near((T - A) * (b - a), (B - A) * (answer - a))
        steps:
          - title: Choose the function whose root is wanted
            text: |
              It is the temperature minus @{T} °C. Its two known values are $@{A - T}$ and $@{B - T}$.
          - title: Estimate its slope from the two runs
            text: |
              No derivative is available, so use the secant, in degrees per watt.
              $$\frac{@{B} - @{A}}{@{b} - @{a}} = @{s}$$
          - title: Correct the latest power
            text: |
              Along that line, this change removes the miss.
              $$@{b} - \frac{@{B - T}}{@{s}} = @{fix(b - (B - T) / s, 1)}\ \text{W}$$
        takeaway: To hit a target with a root finder, apply it to the output minus the target.
      - id: two-secant-steps
        title: Two secant steps in a row
        skill: 4
        kind: chain
        variants:
          - {c: 7, a: 4, b: 1}
          - {c: 10, a: 5, b: 1}
          - {c: 20, a: 6, b: 2}
        let:
          u: b - (b^2 - c) / (a + b)
          w: u - (u^2 - c) / (u + b)
        prompt: |
          The secant method is applied to $f(x) = x^2 - @{c}$, with $x_0 = @{a}$ and $x_1 = @{b}$. What is $x_3$?
        number:
          answer: w
          decimals: 3
          slips:
            - value: u
              why: That is $x_2$, the first new estimate.
            - value: u - (u^2 - c) / (u + a)
              why: That keeps $x_0$ to preserve a sign change, which is false position. The secant method keeps the latest two points.
            - value: u - (u^2 - c) / (2 * u)
              why: That uses the tangent at $x_2$, which is a Newton step.
        verify: 'f(s) = s^2 - c; g(v) = [v[2], (v[1] * f(v[2]) - v[2] * f(v[1])) / (f(v[2]) - f(v[1]))]; near(answer, iterate(g, [a, b], 2)[2])'
        steps:
          - title: Draw the line through the starting points
            text: |
              Their values are $@{a^2 - c}$ and $@{b^2 - c}$, so the slope is @{a + b}.
              $$x_2 = @{b} - \frac{@{b^2 - c}}{@{a + b}} = @{u}$$
          - title: Drop the oldest point
            text: |
              Keep $x_1$ and $x_2$, even though both values are negative. With $f(@{u}) = @{u^2 - c}$, the new slope is
              $$\frac{@{u^2 - c} + @{c - b^2}}{@{u} - @{b}} = @{u + b}$$
          - title: Extend that line to the axis
            text: |
              The crossing lies beyond both points.
              $$x_3 = @{u} + \frac{@{c - u^2}}{@{u + b}} \approx @{fix(w, 3)}$$
        takeaway: The secant method always uses its two newest points, so it need not keep the root bracketed.
      - id: newton-steps-left
        title: How many more Newton steps
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 3, T: 20}
          - {a: 1, b: 3, T: 14}
          - {a: 3, b: 5, T: 18}
        let:
          c: 2 * a - b
          n: ceil(log2((T - c) / (b - c)))
        prompt: |
          Newton's method is converging quadratically, in very high precision. Two successive errors are $10^{-@{a}}$ and $10^{-@{b}}$. If $E_{n+1} = CE_n^2$ holds throughout, how many **more** steps bring the error below $10^{-@{T}}$?
        number:
          answer: n
          slips:
            - value: ceil(log2(T / b))
              why: That simply squares each error, as if $C$ were 1. The two given errors show that it is not.
            - value: floor((T - b) / (b - a)) + 1
              why: That shrinks the error by the same factor at every step, which is linear convergence.
        verify: 'g(s) = 10^(-b) * (s / 10^(-a))^2; log10(iterate(g, 10^(-b), answer)) < -T and log10(iterate(g, 10^(-b), answer - 1)) > -T'
        steps:
          - title: Find the constant from the known errors
            text: |
              It is the later error over the square of the earlier one.
              $$C = \frac{10^{-@{b}}}{10^{-@{2 * a}}} = @{10^c}$$
          - title: Turn the rule into one for digits
            text: |
              Write an error as $10^{-d}$. Squaring doubles $d$, and multiplying by $C$ then @{c > 0 ? "subtracts" : "adds"} 1.
          - title: Step until the target is passed
            text: |
              From $d = @{b}$, the next values are @{map(1:n, h(k) = c + (b - c) * 2^k)}. Passing @{T} takes @{n} steps.
        takeaway: Quadratic convergence doubles the correct digits at each step, give or take a fixed number set by the constant.
  - id: convergence-and-failure
    title: When Iterations Fail
    cards:
      - title: The slope decides a fixed-point iteration
        text: |
          The iteration $x_{n+1} = g(x_n)$ seeks a **fixed point**, where $g(r) = r$. Near one, each step multiplies the error by about $g'(r)$.

          If $|g'(r)| < 1$, nearby starts converge, and a smaller size is faster. If it exceeds 1, they are pushed away. A negative slope makes the estimates alternate sides, and a zero slope gives at least quadratic convergence.

          For $g(x) = x/2 + 1$, the distance to 2 halves at each step.
        figures:
          - alt: A staircase between the line g and the diagonal climbs toward their crossing at 2.
            plot: |
              x 0..3 "x" step=1
              y 0..3 "y" step=1
              axes height=150
              fn x/2 + 1 "g"
              fn x gray dashed
              line 0,1 1,1 1,1.5 1.5,1.5 1.5,1.75 1.75,1.75 orange thin
              point 2,2
      - title: Four ways for Newton to go wrong
        text: |
          A flat tangent never meets the axis, so the step is **undefined**. Tangents can send two estimates to each other, making a **cycle**. On a curve that flattens away from its root, each step can overshoot farther and **diverge**.

          At a root of multiplicity $m$, as in $(x - r)^m$, the method **crawls**. Near the root, each error is multiplied by about
          $$1 - \frac1m$$
          A double root only halves it. Taking $m$ times the usual step restores quadratic convergence.
    problems:
      - id: newton-four-fates
        title: Four starts, four fates
        skill: 6
        prompt: |
          Newton's method starts from $x_0 = 1$ on each function. Match the function to what happens.
        match:
          - left: $x^2 - 2x - 3$
            right: The first step is undefined
            why: The derivative $2x - 2$ is zero at 1, where the function is not.
          - left: $x^3 - 5x$
            right: It cycles between two points
            why: The tangent at 1 leads to −1, and by symmetry the tangent at −1 leads back.
          - left: $\sqrt[3]{x}$
            right: It moves ever farther away
            why: Each step multiplies the estimate by −2.
          - left: $x^4$
            right: It converges only linearly
            why: The root has multiplicity 4, so each step keeps three quarters of the error.
        steps:
          - title: Look for a flat tangent at the start
            text: |
              The quadratic has its vertex at 1, with a value of −4. Its step would divide by zero.
          - title: Simplify the step for a pure power
            text: |
              For $x^p$, the ratio $f/f'$ is $x/p$.
              $$x_{n+1} = \left(1 - \frac1p\right)x_n$$
              The factor is $3/4$ for the fourth power, and $-2$ for the cube root.
          - title: Trace the cubic for two steps
            text: |
              Its slope is −2 at both 1 and −1, and its values there are −4 and 4.
              $$1 - \frac{-4}{-2} = -1$$
              $$-1 - \frac{4}{-2} = 1$$
        takeaway: Newton's speed is promised only close to a root where the slope is finite and not zero.
      - id: fixed-point-from-graph
        title: Behavior near a crossing
        skill: 5
        variants:
          - {s: -0.5, key: altin}
          - {s: -1.8, key: altout}
          - {s: 0.45, key: monoin}
        prompt: |
          The graph shows $y = g(x)$ and the dashed line $y = x$. The iteration $x_{n+1} = g(x_n)$ starts very near their crossing, but not on it. What do its next few estimates do?
        figures:
          - alt: The curve g crosses the line y = x at (2, 2), where its slope is about @{s}.
            plot: |
              x 0..4 "x" step=1
              y 0..4 "y" step=1
              axes equal
              fn 2 + (@{s})*(x - 2) + 0.08*(x - 2)^2 "g"
              fn x gray dashed
              point 2,2
        choice:
          pick: key
          options:
            - id: altin
              text: Approach it, alternating sides
              why: That needs a slope between −1 and 0 at the crossing. This one is about $@{s}$.
            - id: altout
              text: Leave it, alternating sides
              why: That needs a curve falling more steeply than a slope of −1. This slope is about $@{s}$.
            - id: monoin
              text: Approach it, staying on one side
              why: That needs a gently rising curve. A falling one flips the error's sign at each step.
            - id: monoout
              text: Leave it, staying on one side
              why: That needs a curve that rises more steeply than the dashed line.
        verify: 'g(u) = 2 + s * (u - 2) + 0.08 * (u - 2)^2; d = iterate(g, 2.01, 3) - 2; answer == (d < 0 ? (abs(d) < 0.01 ? "altin" : "altout") : (d < 0.01 ? "monoin" : "monoout"))'
        steps:
          - title: Estimate the curve's slope at the crossing
            text: |
              From $x = 1$ to $x = 3$, the curve @{s > 0 ? "rises" : "falls"} by about @{abs(2 * s)}, so $g'(2) \approx @{s}$. Each step multiplies the error by this.
          - title: Use the size of the slope
            text: |
              Its size is @{abs(s) < 1 ? "below 1, so the errors shrink" : "above 1, so the errors grow"}.
          - title: Use its sign
            text: |
              It is @{s < 0 ? "negative, so an estimate that is too high is followed by one that is too low" : "positive, so every error has the same sign as the one before"}.
        takeaway: The size of the slope at a fixed point decides convergence, and its sign decides whether estimates alternate.
      - id: rank-rearrangements
        title: Four rearrangements of one equation
        skill: 5
        kind: chain
        prompt: |
          Each $g$ has a fixed point at 3, a root of $x^2 - x - 6 = 0$. For starts very near 3, order the iterations $x_{n+1} = g(x_n)$ from the fastest to converge to the one that diverges.
        order:
          - text: $g(x) = (x^2 + 6)/(2x - 1)$
            why: Its slope at 3 is zero, so it converges quadratically.
          - text: $g(x) = \sqrt{x + 6}$
            why: Each step keeps a sixth of the error.
          - text: $g(x) = 1 + 6/x$
            why: Each step flips the error and keeps two thirds of its size.
          - text: $g(x) = x^2 - 6$
            why: Each step multiplies the error by 6.
        verify: abs(slope("(x^2 + 6) / (2*x - 1)", 3)) < abs(slope("sqrt(x + 6)", 3)) and abs(slope("sqrt(x + 6)", 3)) < abs(slope("1 + 6 / x", 3)) and abs(slope("1 + 6 / x", 3)) < 1 and slope("x^2 - 6", 3) > 1
        steps:
          - title: Decide what measures the speed
            text: |
              Near the fixed point, each error is $g'(3)$ times the last. So rank the sizes of the four slopes.
          - title: Differentiate the three simple forms
            text: |
              The root, the reciprocal and the square give, in turn,
              $$\frac{1}{2\sqrt{9}} = \frac16$$
              $$-\frac{6}{3^2} = -\frac23$$
              $$2 \times 3 = 6$$
          - title: Differentiate the quotient
            text: |
              Its derivative has the numerator $2x(2x - 1) - 2(x^2 + 6)$, which at 3 is $30 - 30 = 0$. This form is Newton's method for the equation.
        takeaway: Equivalent equations can give very different iterations, so compare their slopes at the root.
      - id: multiplicity-from-steps
        title: What a slow Newton run reveals
        skill: 6
        kind: chain
        variants:
          - {a: 2.270, b: 2.180, c: 2.120}
          - {a: 1.660, b: 1.620, c: 1.590}
          - {a: 3.450, b: 3.400, c: 3.360}
        let:
          q: (b - c) / (a - b)
          m: round(1 / (1 - q))
          r: b - m * (b - c)
        prompt: |
          Close to a multiple root, Newton's method gives the successive estimates @{a}, @{b} and @{c}. Infer the multiplicity $m$. If the step from @{b} is redone at $m$ times its length, where does it land?
        number:
          answer: r
          decimals: 3
          slips:
            - value: b - 2 * (b - c)
              why: That assumes a double root, where each step would be half of the one before.
            - value: c - m * (b - c)
              why: That takes the longer step from @{c}. It replaces the step from @{b}.
        verify: near((c - answer) / (b - answer), (b - answer) / (a - answer))
        steps:
          - title: Measure how fast the steps shrink
            text: |
              In linear convergence, the steps shrink by the same factor as the errors.
              $$\frac{@{b} - @{c}}{@{a} - @{b}} = @{frac(m - 1, m)}$$
          - title: Match that factor to a multiplicity
            text: |
              Newton's method keeps $1 - 1/m$ of the error, so $m = @{m}$.
          - title: Lengthen the step
            text: |
              The usual step of @{fix(b - c, 3)} covered only $1/@{m}$ of the way to the root.
              $$@{b} - @{m} \times @{fix(b - c, 3)} = @{fix(r, 3)}$$
        takeaway: A steady ratio between Newton steps reveals a multiple root, and tells you how much to lengthen the step.
      - id: edge-of-convergence
        title: How far away Newton may start
        skill: 6
        kind: chain
        variants:
          - {c: 12}
          - {c: 6}
          - {c: 15}
        prompt: |
          Newton's method is applied to
          $$f(x) = \frac{x}{x^2 + @{c}}$$
          Small positive starts converge to the root at 0, alternating sides. At what positive $x_0$ does this first fail, with the estimates cycling between $x_0$ and $-x_0$?
        figures:
          - alt: The odd function f rises through the origin, reaches a hump on the right and then decays toward zero.
            plot: |
              x -10..10 "x" bare
              y -0.25..0.25 "f(x)" bare
              axes height=130
              fn x/(x^2 + @{c})
        number:
          answer: sqrt(c / 3)
          decimals: 2
          slips:
            - value: sqrt(c)
              why: That is the top of the hump, where the tangent is flat. The overshoot becomes too large well before it.
            - value: c / 3
              why: That is the square of the starting point.
        verify: 'f(s) = s / (s^2 + c); near(f(answer), 2 * answer * slope(f, answer), 1e-5)'
        steps:
          - title: Find the slope of the tangent
            text: |
              By the quotient rule,
              $$f'(x) = \frac{@{c} - x^2}{(x^2 + @{c})^2}$$
          - title: Simplify one Newton step
            text: |
              Subtract $f/f'$ from $x$, over a common denominator.
              $$\begin{aligned} x_1 &= x_0 - \frac{x_0(x_0^2 + @{c})}{@{c} - x_0^2} \\ &= -\frac{2x_0^3}{@{c} - x_0^2} \end{aligned}$$
          - title: Ask for the mirror image
            text: |
              Setting $x_1 = -x_0$ gives $2x_0^2 = @{c} - x_0^2$. The function is odd, so the next step comes straight back.
              $$x_0 = \sqrt{\frac{@{c}}{3}} \approx @{fix(sqrt(c / 3), 2)}$$
        takeaway: Newton's method can fail by overshooting long before it meets a flat tangent.
