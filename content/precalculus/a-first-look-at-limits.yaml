skills:
  - Estimate a limit from a table, and know when a table misleads
  - Read one-sided limits from a graph
  - Calculate and combine average rates of change
  - Simplify and interpret a quadratic's difference quotient
  - Find a tangent's slope from shrinking secants
  - Estimate an area with a few rectangles
lessons:
  - id: approaching-a-value
    title: Approaching a Value
    cards:
      - title: Near a point, but not at it
        text: |
          We write $\lim_{x \to a} f(x) = L$ when the outputs get as close to $L$ as we like for **all** inputs close enough to $a$. The value at $a$ itself plays no part, and need not exist.

          The fraction $\frac{x^2 - 1}{x - 1}$ is undefined at 1, but nearby values suggest a **limit** of 2.

          | $x$ | $f(x)$ |
          |---|---|
          | 0.99 | 1.99 |
          | 0.999 | 1.999 |
          | 1.001 | 2.001 |
          | 1.01 | 2.01 |

          A table is evidence and not proof, since it samples only a few inputs.
      - title: One side at a time
        text: |
          The **left-hand limit**, written with $x \to a^-$, uses only inputs below $a$. The **right-hand limit**, with $x \to a^+$, uses only those above. The two-sided limit exists only if they agree.

          On a graph, follow the curve toward $x = a$ and read the height that it heads for. An open circle is a missing point, and a filled dot is the actual value.

          Here, at $x = 2$, the left-hand limit is 3 and the right-hand limit is 1. So there is no two-sided limit.
        figures:
          - alt: A line rises to an open circle at (2, 3). A second piece starts at a filled dot at (2, 1) and rises to the right.
            plot: |
              x 0..4 "x" step=1
              y 0..4 "y" step=1
              axes height=130
              line 0,1 2,3 blue
              line 2,1 4,2 blue
              point 2,3 open blue
              point 2,1 blue
    problems:
      - id: limit-from-six-values
        title: What a table suggests
        skill: 1
        variants:
          - {L: [4.71, 4.97, 4.997], R: [5.003, 5.03, 5.31], key: five}
          - {L: [4.71, 4.97, 4.997], R: [8.002, 8.02, 8.21], key: none}
        prompt: |
          What does this table suggest about $\lim_{x \to 2} f(x)$?

          | $x$ | $f(x)$ |
          |---|---|
          | 1.9 | @{L[1]} |
          | 1.99 | @{L[2]} |
          | 1.999 | @{L[3]} |
          | 2 | 8 |
          | 2.001 | @{R[1]} |
          | 2.01 | @{R[2]} |
          | 2.1 | @{R[3]} |
        choice:
          pick: key
          options:
            - id: five
              text: It equals 5
              why: That follows only the inputs below 2. Those above 2 lead somewhere else.
            - id: eight
              text: It equals 8
              why: That is the value at 2, which does not decide the limit. The outputs just to the left are near 5.
            - id: middle
              text: It equals 6.5
              why: That averages 5 and 8, but no nearby output is close to 6.5.
            - id: none
              text: It does not exist
              why: Both sides head for the same number. A different value at 2 itself does not spoil the limit.
        verify: 'answer == (abs(L[3] - R[1]) > 0.1 ? "none" : round(L[3]) == 5 ? "five" : "eight")'
        steps:
          - title: Read toward the target from below
            text: |
              As $x$ rises through 1.9, 1.99 and 1.999, the outputs close in on 5.
          - title: Read toward it from above
            text: |
              Going up the table through 2.1, 2.01 and 2.001, the outputs close in on @{round(R[1])}.
          - title: Compare the sides, ignoring the middle row
            text: |
              @{key == "five" ? "They agree, so the table suggests a limit of 5, even though the value at 2 is 8." : "They disagree, so the table suggests that there is no limit, even though one side matches the value at 2."}
        takeaway: A limit depends on the two sides agreeing with each other, not with the value at the point.
      - id: readings-from-a-broken-graph
        title: Four readings from a broken graph
        skill: 2
        prompt: |
          Use the graph of $f$ to match each expression to its value.
        figures:
          - alt: A line rises from (0, 2) to an open circle at (2, 4). There is a filled dot at (2, 2). A second piece rises from an open circle at (2, 1) to an open circle at (4, 3), and then falls to (6, 2). There is a filled dot at (4, 5).
            plot: |
              x 0..6 "x" step=1
              y 0..6 "y" step=1
              line 0,2 2,4 blue
              line 2,1 4,3 6,2 blue
              point 2,4 open blue
              point 2,1 open blue
              point 4,3 open blue
              point 2,2 blue
              point 4,5 blue
        match:
          - left: $\lim_{x \to 2^-} f(x)$
            right: '4'
            why: The piece to the left of 2 climbs toward this height.
          - left: $\lim_{x \to 2^+} f(x)$
            right: '1'
            why: Followed leftward, the piece to the right of 2 descends toward this height.
          - left: $f(2)$
            right: '2'
            why: The filled dot gives the actual value.
          - left: $\lim_{x \to 4} f(x)$
            right: '3'
            why: Both sides head for the open circle, wherever the filled dot is.
        steps:
          - title: Approach the jump along each piece
            text: |
              Coming from the left of $x = 2$, the height nears 4. Coming from the right, it nears 1.
          - title: Find the point that really is on the graph
            text: |
              Of the three marks above $x = 2$, only the filled one is a value of the function. So $f(2) = 2$.
          - title: Approach the other gap from both sides
            text: |
              At $x = 4$, both sides lead to the height 3. That is the limit, although $f(4) = 5$.
        takeaway: Follow the curve for a limit, and look for the filled dot for a value.
      - id: build-your-own-table
        title: Estimating where a formula fails
        skill: 1
        variants:
          - {a: 5, b: 2}
          - {a: 7, b: 2}
          - {a: 9, b: 5}
        let:
          V: map([-0.01, -0.0001, 0.0001, 0.01], "(a^x - b^x) / x")
        prompt: |
          Use a calculator and inputs close to 0 to estimate this limit.
          $$\lim_{x \to 0} \frac{@{a}^x - @{b}^x}{x}$$
        number:
          answer: log(a / b)
          decimals: 2
          slips:
            - value: '0'
              why: The numerator approaches 0, but so does the denominator, and their ratio need not be small.
            - value: (a^0.1 - b^0.1) / 0.1
              why: That is the value at 0.1. The outputs are still changing there, so go closer.
            - value: a - b
              why: That is the value at 1. The $x$ in an exponent does not cancel with the denominator.
        verify: 'near(answer, limit("(a^x - b^x) / x", 0), 0.0001)'
        steps:
          - title: See why substitution gives no answer
            text: |
              At $x = 0$, both powers are 1, so the fraction has the form $0/0$. We must look at nearby inputs instead.
          - title: Tabulate from both sides
            text: |
              Keep all the calculator's digits until after dividing.

              | $x$ | Value |
              |---|---|
              | $-0.01$ | @{fix(V[1], 4)} |
              | $-0.0001$ | @{fix(V[2], 4)} |
              | $0.0001$ | @{fix(V[3], 4)} |
              | $0.01$ | @{fix(V[4], 4)} |
          - title: Keep the digits on which the sides agree
            text: |
              The two closest inputs both give @{fix(log(a / b), 2)} to two decimal places.
        takeaway: Move closer from both sides until the outputs agree to the precision that you need.
      - id: limit-through-a-square
        title: A limit with a square inside
        skill: 2
        kind: chain
        variants:
          - {c: 3, L: 5, R: 2, v: 3}
          - {c: 2, L: 1, R: 4, v: 5}
          - {c: 4, L: 4, R: 1, v: 2}
        prompt: |
          Use the graph of $f$ to find this limit.
          $$\lim_{t \to 0^+} f(@{c} - t^2)$$
        figures:
          - alt: A line runs from (0, 2) to an open circle at (@{c}, @{L}). Another runs from an open circle at (@{c}, @{R}) to (6, 3). There is a filled dot at (@{c}, @{v}).
            plot: |
              x 0..6 "x" step=1
              y 0..6 "y" step=1
              line 0,2 @{c},@{L} blue
              line @{c},@{R} 6,3 blue
              point @{c},@{L} open blue
              point @{c},@{R} open blue
              point @{c},@{v} blue
        number:
          answer: L
          slips:
            - value: R
              why: That carries the plus sign over to $f$. It describes $t$, while the input of $f$ stays below @{c}.
            - value: v
              why: That substitutes $t = 0$. In the limit, $t$ is never 0, so the input is never exactly @{c}.
        verify: 'f(x) = x < c ? 2 + (L - 2) * x / c : x > c ? R + (3 - R) * (x - c) / (6 - c) : v; near(answer, f(c - 0.001^2), 0.001)'
        steps:
          - title: Track the input that the function actually receives
            text: |
              For $t = 0.1$ and $t = 0.01$, it is @{c - 0.01} and @{c - 0.0001}. These inputs approach @{c}.
          - title: Decide from which side it arrives
            text: |
              We subtract a positive square, so the input is always less than @{c}. We need the **left-hand** limit of $f$ there.
          - title: Follow that piece of the graph
            text: |
              The piece to the left of $x = @{c}$ heads for the open circle at the height @{L}.
        takeaway: In a limit of a composition, the inner expression decides from which side the outer function is approached.
      - id: table-that-misleads
        title: A table full of zeros
        skill: 1
        kind: chain
        prompt: |
          Let $f(x) = \sin(\pi/x)$, in radians. A student finds that $f$ is 0 at $x = 0.1$, 0.01 and 0.001, and claims that $\lim_{x \to 0^+} f(x) = 0$.

          Which list of inputs, continued forever, shows that the claim is false?
        choice:
          pick: '"peaks"'
          options:
            - id: peaks
              why: These inputs approach 0, and every one of them gives the output 1.
              text: $\frac{2}{5}, \frac{2}{9}, \frac{2}{13}, \frac{2}{17}, \ldots$
            - id: odd
              text: $\frac{1}{3}, \frac{1}{5}, \frac{1}{7}, \frac{1}{9}, \ldots$
              why: These give odd multiples of $\pi$, whose sines are 0 too. The peaks are at odd multiples of $\pi/2$.
            - id: halves
              text: $\frac{1}{2}, \frac{1}{4}, \frac{1}{8}, \frac{1}{16}, \ldots$
              why: Avoiding powers of ten is not enough. These still give whole multiples of $\pi$, so every output is 0.
            - id: far
              text: $\frac{3}{1}, \frac{5}{2}, \frac{7}{3}, \frac{9}{4}, \ldots$
              why: These outputs are far from 0, but the inputs approach 2, so they say nothing about a limit at 0.
        verify: 't = answer == "peaks" ? 2 / 81 : answer == "odd" ? 1 / 41 : answer == "halves" ? 1 / 2^20 : 41 / 20; t < 0.05 and abs(sin(pi / t)) > 0.5'
        steps:
          - title: Explain the zeros in the student's table
            text: |
              Those inputs give the angles $10\pi$, $100\pi$ and $1000\pi$. The sine is 0 at every whole multiple of $\pi$, so the table misses everything in between.
          - title: Say what would refute the claim
            text: |
              We need inputs that approach 0 while their outputs stay away from 0. The sine is 1 at $\frac{5\pi}{2}$, $\frac{9\pi}{2}$, $\frac{13\pi}{2}$ and so on.
          - title: Find the inputs that give those angles
            text: |
              Solving $\frac{\pi}{x} = \frac{5\pi}{2}$ gives $x = \frac{2}{5}$, and the others give $\frac{2}{9}$, $\frac{2}{13}$ and so on. So $f$ takes both values, 0 and 1, however close we get, and has no limit.
        takeaway: A limit must hold for every way of approaching the point, and a neat table tests only one.
  - id: average-rates-of-change
    title: Average Rates of Change
    cards:
      - title: The slope between two points
        text: |
          The **average rate of change** of $f$ from $a$ to $b$ is the change in output divided by the change in input.
          $$\frac{f(b) - f(a)}{b - a}$$
          It is the slope of the **secant**, the line through those two points of the graph. What happens between them does not matter.

          For $f(x) = x^2$ from 1 to 3, it is $(9 - 1)/2 = 4$. In reverse, a rate times the length of its interval gives the change in output.
        figures:
          - alt: A secant line cuts the parabola y = x squared at (1, 1) and (3, 9).
            plot: |
              x 0..4 "x" step=1
              y 0..12 "y" step=3
              axes height=140
              fn x^2
              line 1,1 3,9 extend dashed orange
              point 1,1
              point 3,9
      - title: One formula for every secant
        text: |
          The **difference quotient** is the average rate of change from $x$ to $x + h$, where $h \ne 0$.
          $$\frac{f(x + h) - f(x)}{h}$$
          To find $f(x + h)$, replace **every** $x$ with $x + h$. For $f(x) = x^2 + 5$, it is $x^2 + 2xh + h^2 + 5$. Subtracting $f(x)$ removes all the terms without an $h$, which leaves
          $$\frac{2xh + h^2}{h} = 2x + h$$
    problems:
      - id: rate-from-a-tank-graph
        title: An average rate from a graph
        skill: 3
        variants:
          - {A: 50, B: 20, s: 2, t: 8}
          - {A: 20, B: 40, s: 1, t: 9}
          - {A: 40, B: 10, s: 3, t: 7}
        prompt: |
          The graph shows the volume of water in a tank. What is its average rate of change from $t = @{s}$ to $t = @{t}$ minutes?
        figures:
          - alt: The volume is @{A} liters at @{plural(s, "minute")}, peaks at 60 liters at 5 minutes, and is @{B} liters at @{t} minutes.
            plot: |
              x 0..10 "t (min)" step=1
              y 0..70 "Volume (L)" step=10
              curve 0,@{A - 12} @{s},@{A} 5,60 @{t},@{B} 10,@{B - 6}
              point @{s},@{A}
              point @{t},@{B}
        number:
          answer: (B - A) / (t - s)
          unit: L/min
          slips:
            - value: (A - B) / (t - s)
              why: That subtracts the later volume from the earlier one, which reverses the sign.
            - value: (B - A) / t
              why: That divides by the final time. The interval begins at @{s}, not at 0.
            - value: (A + B) / 2
              why: That averages the two volumes. A rate divides their change by the time taken.
        verify: near(A + answer * (t - s), B)
        steps:
          - title: Read the graph at the ends of the interval
            text: |
              The tank holds @{A} L at $t = @{s}$ and @{B} L at $t = @{t}$.
          - title: Find the net change
            text: |
              The peak in between does not enter. Later minus earlier gives $@{B} - @{A} = @{B - A}$ L.
          - title: Divide by the length of the interval
            text: |
              This is the steady rate that would have had the same net effect.
              $$\frac{@{B - A}}{@{t} - @{s}} = @{(B - A) / (t - s)}\ \text{L/min}$$
        takeaway: An average rate of change depends only on the two endpoints.
      - id: quotient-of-a-quadratic
        title: Simplifying a difference quotient
        skill: 4
        variants:
          - {a: 3, b: -5, c: 2}
          - {a: 2, b: 7, c: -4}
          - {a: 4, b: -3, c: 1}
        prompt: |
          Let $f(x) = @{poly([a, b, c])}$. For $h \ne 0$, which expression equals this quotient?
          $$\frac{f(x + h) - f(x)}{h}$$
        choice:
          show: $@{lincomb(it, ["x", "h", ""])}$
          right: {value: '[2 * a, a, b]'}
          wrong:
            - value: '[0, a, b]'
              why: That expands $(x + h)^2$ as $x^2 + h^2$ and loses the middle term.
            - value: '[2, 1, b]'
              why: That multiplies only the $x^2$ by @{a}. The factor applies to all three terms of the square.
            - value: '[2 * a, a, 0]'
              why: That replaces $x$ with $x + h$ only in the square. The linear term changes too.
        verify: 'f(x) = a * x^2 + b * x + c; near(dot(answer, [5, 3, 1]), (f(8) - f(5)) / 3)'
        steps:
          - title: Put the shifted input into every term
            text: |
              Expanding $@{a}(x + h)^2 @{signed(b)}(x + h) @{signed(c)}$ gives
              $$\begin{aligned} &@{a}x^2 + @{2 * a}xh + @{a}h^2 \\ &\quad @{term(b, "x")} @{term(b, "h")} @{signed(c)} \end{aligned}$$
          - title: Subtract the original function
            text: |
              Its three terms cancel their copies, and everything that is left contains $h$.
              $$@{2 * a}xh + @{a}h^2 @{term(b, "h")}$$
          - title: Divide each term by the step
            text: |
              Since $h \ne 0$, one factor of it cancels from each.
              $$@{lincomb([2 * a, a, b], ["x", "h", ""])}$$
        takeaway: In a polynomial's difference quotient, every term without the step must cancel before you divide.
      - id: endpoint-for-a-given-rate
        title: The interval that gives a certain rate
        skill: 3
        kind: chain
        variants:
          - {k: 24, a: 2, m: 1.5}
          - {k: 36, a: 3, m: 2}
          - {k: 20, a: 4, m: 0.5}
        prompt: |
          The average rate of change of $f(x) = @{k}/x$ from $x = @{a}$ to $x = b$ is $-@{m}$. What is $b$?
        number:
          answer: k / (a * m)
          slips:
            - value: -k / (a * m)
              why: That cancels $@{a} - b$ with $b - @{a}$ to give 1. They are opposites, so they give $-1$.
            - value: k / m
              why: That loses the @{a} from the common denominator $@{a}b$.
        verify: near((k / answer - k / a) / (answer - a), -m)
        steps:
          - title: Write the change in output as one fraction
            text: |
              Use the common denominator $@{a}b$.
              $$\frac{@{k}}{b} - \frac{@{k}}{@{a}} = \frac{@{k}(@{a} - b)}{@{a}b}$$
          - title: Divide by the change in input
            text: |
              That change is $b - @{a}$, the opposite of $@{a} - b$. So the average rate is
              $$-\frac{@{k}}{@{a}b} = -\frac{@{k / a}}{b}$$
          - title: Match the given rate
            text: |
              We need $@{k / a}/b = @{m}$.
              $$b = \frac{@{k / a}}{@{m}} = @{k / (a * m)}$$
        takeaway: Simplify an average rate before solving, since the length of the interval often cancels.
      - id: rate-over-the-rest
        title: The rate over the rest of an interval
        skill: 3
        kind: chain
        variants:
          - {a: 1, b: 4, c: 10, p: 8, w: 4}
          - {a: 2, b: 4, c: 12, p: -5, w: 3}
          - {a: 1, b: 7, c: 9, p: 3, w: 5}
        let:
          W: w * (c - a)
          P: p * (b - a)
        prompt: |
          A function has an average rate of change of $@{w}$ on $[@{a}, @{c}]$, and of $@{p}$ on $[@{a}, @{b}]$. What is its average rate of change on $[@{b}, @{c}]$?
        number:
          answer: (W - P) / (c - b)
          slips:
            - value: 2 * w - p
              why: That treats the overall rate as the plain mean of the two parts, but the parts have different lengths.
            - value: w - p
              why: That subtracts the rates. It is the changes in output that add up over neighboring intervals.
            - value: W - P
              why: That is the change in output on the last interval. Divide it by the interval's length.
        verify: 'near(100 + sumOf(f(x) = x < b ? p : answer, a, c - 1), 100 + w * (c - a))'
        steps:
          - title: Turn each rate into a change in output
            text: |
              Multiply by the length of its interval. The whole change is $@{w} \times @{c - a} = @{W}$, and the change on the first part is $@{p} \times @{b - a} = @{P}$.
          - title: Find the change that is left for the second part
            text: |
              The two parts must add up to the whole.
              $$f(@{c}) - f(@{b}) = @{W} - @{par(P)} = @{W - P}$$
          - title: Turn that back into a rate
            text: |
              It happens over a length of @{c - b}.
              $$\frac{@{W - P}}{@{c - b}} = @{(W - P) / (c - b)}$$
        takeaway: Changes add over neighboring intervals, but average rates do not.
      - id: function-from-its-quotient
        title: Working back from a difference quotient
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: -3, s: 1, t: 4, v: 5}
          - {a: 3, b: 1, s: 2, t: 4, v: 6}
          - {a: 2, b: -7, s: 3, t: 7, v: 4}
        let:
          H: t - s
          m: 2 * a * s + a * H + b
        prompt: |
          For every $x$ and every $h \ne 0$, the difference quotient $\frac{f(x + h) - f(x)}{h}$ of a quadratic $f$ simplifies to
          $$@{lincomb([2 * a, a, b], ["x", "h", ""])}$$
          If $f(@{s}) = @{v}$, what is $f(@{t})$?
        number:
          answer: v + m * H
          slips:
            - value: v + m
              why: That adds the rate once. It applies over an interval of length @{H}.
            - value: m * H
              why: That is the change in $f$. It must be added to the starting value, @{v}.
            - value: v + (2 * a * s + a * t + b) * t
              why: That uses @{t} as $h$, which lands on @{s + t}. The step $h$ is the distance between the inputs.
        verify: answer - (a * t^2 + b * t) == v - (a * s^2 + b * s)
        steps:
          - title: Choose the start and step that link the two inputs
            text: |
              The formula holds for steps of any size. To go from @{s} to @{t}, take $x = @{s}$ and $h = @{H}$.
          - title: Evaluate the average rate on that interval
            text: |
              Put both values into the simplified quotient.
              $$@{2 * a}(@{s}) + @{a}(@{H}) @{signed(b)} = @{m}$$
          - title: Build the new value from the old one
            text: |
              The function gains an average of @{m} for each of @{H} units.
              $$f(@{t}) = @{v} + @{m} \times @{H} = @{v + m * H}$$
        takeaway: A difference quotient gives the exact average rate for any step, not just for small ones.
  - id: tangents-and-areas
    title: Tangents and Areas
    cards:
      - title: Secants close in on a tangent
        text: |
          Fix one point of a curve, and slide a second point toward it. If the secant slopes approach one number from **both** sides, that number is the slope of the **tangent**, the rate of change at that instant.

          For $y = x^2$ at $x = 3$, steps of 0.1 and 0.01 give the slopes 6.1 and 6.01. In general, a step $h$ gives
          $$\frac{(3 + h)^2 - 9}{h} = 6 + h$$
          This approaches 6, so the tangent at $(3, 9)$ is $y - 9 = 6(x - 3)$.
      - title: Rectangles close in on an area
        text: |
          To estimate the area under a curve, cut the interval into $n$ strips of equal width. Replace each with a rectangle whose height is the function's value at the strip's **left** end, or at its **right** end.

          For $y = x^2 + 1$ on $[0, 3]$, three left rectangles give $1 + 2 + 5 = 8$, and three right ones give $2 + 5 + 10 = 17$.

          This curve only rises, so the true area lies between the two. Narrower strips bring them closer together.
        figures:
          - alt: Three rectangles of width 1 and heights 1, 2 and 5 fit under the rising curve y = x squared plus 1.
            plot: |
              x 0..3.5 "x" step=1
              y 0..10 "y" step=2
              axes height=140
              histogram 0..3 1 2 5 orange
              fn x^2 + 1 on=0..3 blue
    problems:
      - id: speed-from-close-readings
        title: A speed at one instant
        skill: 5
        variants:
          - {s: 12, v: 7, a: 3}
          - {s: 20, v: 9, a: 2}
          - {s: 16, v: 5, a: 4}
        prompt: |
          The table gives the position of a go-kart. What whole number does it suggest for the velocity at the instant $t = 2$ s?

          | $t$ (s) | Position (m) |
          |---|---|
          | 2 | @{s} |
          | 2.01 | @{round(s + v * 0.01 + a * 0.0001, 6)} |
          | 2.1 | @{round(s + v * 0.1 + a * 0.01, 6)} |
          | 3 | @{s + v + a} |
        number:
          answer: v
          unit: m/s
          slips:
            - value: v + a
              why: That is the average over the whole second from 2 to 3, during which the kart speeds up.
            - value: s / 2
              why: That divides the position by the time. Velocity compares a change in position with a change in time.
        verify: 'near(answer, slope("s + v * (x - 2) + a * (x - 2)^2", 2))'
        steps:
          - title: Measure every change from the instant in question
            text: |
              Subtract the first row from each of the others. In 1, 0.1 and 0.01 s, the kart moves @{v + a}, @{round(v * 0.1 + a * 0.01, 6)} and @{round(v * 0.01 + a * 0.0001, 6)} m.
          - title: Find the average velocity on each interval
            text: |
              The longest gives @{v + a} m/s. The shorter ones give
              $$\frac{@{round(v * 0.1 + a * 0.01, 6)}}{0.1} = @{round(v + a * 0.1, 6)}\ \text{m/s}$$
              $$\frac{@{round(v * 0.01 + a * 0.0001, 6)}}{0.01} = @{round(v + a * 0.01, 6)}\ \text{m/s}$$
          - title: See where those averages are heading
            text: |
              Each time the interval shrinks to a tenth, so does the excess over @{v}. The averages approach @{v} m/s.
        takeaway: An instantaneous rate is the number that average rates approach as their intervals shrink.
      - id: right-rectangles
        title: An area from three rectangles
        skill: 6
        variants:
          - {k: 24, w: 2, a: 2}
          - {k: 30, w: 0.5, a: 1}
          - {k: 36, w: 3, a: 3}
        let:
          X: a + w * [1, 2, 3]
          H: k ./ X
        prompt: |
          Estimate the shaded area under $y = @{k}/x$ from $x = @{a}$ to $x = @{a + 3 * w}$. Use three rectangles of equal width, with their heights taken at the **right** endpoints.
        figures:
          - alt: The region under a falling curve is shaded from x = @{a} to x = @{a + 3 * w}.
            plot: |
              x 0..@{a + 4 * w} "x" step=@{w}
              y 0..@{1.25 * k / a} "y" bare
              axes height=140
              shade @{k}/x on=@{a}..@{a + 3 * w}
              fn @{k}/x blue
        number:
          answer: w * sum(H)
          slips:
            - value: sum(H)
              why: That adds the heights without multiplying by the width, @{w}.
            - value: w * (k / a + H[1] + H[2])
              why: That takes each height at the left end of its strip.
            - value: w * (k / a + sum(H))
              why: That uses all four division points, but three rectangles have only three heights.
        verify: 'near(answer, sumOf("w / 10 * k / (a + w * ceil(x / 10))", 1, 30))'
        steps:
          - title: Cut the interval into equal strips
            text: |
              Each has the width $(@{a + 3 * w} - @{a})/3 = @{w}$. Their right ends are at @{X}.
          - title: Find the height at each of those ends
            text: |
              Dividing @{k} by each gives @{H}.
          - title: Add the areas
            text: |
              The common width factors out.
              $$@{w} \times (@{H[1]} + @{H[2]} + @{H[3]}) = @{w * sum(H)}$$
              The curve falls, so each rectangle lies under it and this is an underestimate.
        takeaway: A rectangle estimate is the common width times the sum of one height from each strip.
      - id: rank-secants-and-tangent
        title: Ranking secants against a tangent
        skill: 5
        kind: chain
        prompt: |
          Four points are marked on the graph of $y = \sqrt{x}$. Put these lines in order from the least slope to the greatest.
        figures:
          - alt: The square root curve rises and flattens. It passes through A at (1, 1), P at (4, 2), B at (9, 3) and C at (16, 4).
            plot: |
              x 0..18 "x" ticks=1,4,9,16
              y 0..5 "y" step=1
              fn sqrt(x)
              point 1,1 "A" below-right
              point 4,2 "P" above
              point 9,3 "B" above
              point 16,4 "C" above
        order:
          - text: The secant through P and C
            why: It averages in the longest stretch of the flatter part of the curve.
          - text: The secant through P and B
            why: It stops sooner, before the curve has flattened as much.
          - text: The tangent at P
            why: Secants on the right get steeper as they close in on it.
          - text: The secant through A and P
            why: The curve is steeper everywhere between A and P than it is at P.
        verify: '(4 - 2) / 12 < (3 - 2) / 5 and 1 / 5 < slope("sqrt(x)", 4) and slope("sqrt(x)", 4) < 1 / 3'
        steps:
          - title: Work out the slopes that two points give
            text: |
              From P to C, the slope is $\frac{2}{12} = \frac{1}{6}$. From P to B, it is $\frac{1}{5}$, and from A to P, it is $\frac{1}{3}$.
          - title: Shrink a secant to estimate the tangent
            text: |
              A step of 0.01 from P gives
              $$\frac{\sqrt{4.01} - 2}{0.01} \approx 0.2498$$
              So the tangent's slope is about $\frac{1}{4}$.
          - title: Place the tangent among the secants
            text: |
              It lies between $\frac{1}{5}$ and $\frac{1}{3}$. The curve keeps flattening, so secants to the right of P are too shallow, and those to the left are too steep.
        takeaway: On a curve that bends one way, secants from the two sides trap the slope of the tangent.
      - id: tangent-meets-the-axis
        title: Where a tangent meets an axis
        skill: 5
        kind: chain
        variants:
          - {b: 2, c: 7, a: 2}
          - {b: -2, c: 7, a: 3}
          - {b: 3, c: 16, a: 1}
        let:
          Y: a^2 + b * a + c
          m: 2 * a + b
        prompt: |
          The tangent to $y = @{poly([1, b, c])}$ at $(@{a}, @{Y})$ is the line that secants through that point approach. At what value of $x$ does this tangent cross the $x$-axis?
        number:
          answer: a - Y / m
          slips:
            - value: a - Y / (m + 1)
              why: That uses the secant with a step of 1. The step must shrink toward 0.
            - value: -Y / m
              why: That treats @{Y} as the line's $y$-intercept. It is the height at $x = @{a}$.
            - value: Y - m * a
              why: That is where the tangent crosses the $y$-axis.
        verify: 's = "x^2 + b * x + c"; near(at(s, a) / (a - answer), slope(s, a))'
        steps:
          - title: Find the slope of a secant with a general step
            text: |
              At $x = @{a} + h$, the height expands to $@{Y} + @{m}h + h^2$. Subtract @{Y} and divide by the step.
              $$\frac{@{m}h + h^2}{h} = @{m} + h$$
          - title: Let the step shrink
            text: |
              The slopes approach @{m} from both sides. So the tangent through the given point is
              $$y - @{Y} = @{m}(x - @{a})$$
          - title: Set the height to zero
            text: |
              Then $-@{Y} = @{m}(x - @{a})$.
              $$x = @{a} - \frac{@{Y}}{@{m}} = @{a - Y / m}$$
        takeaway: Cancel the step from a secant's slope before letting it shrink, and then use the point-slope form.
      - id: rectangles-for-a-tolerance
        title: How many rectangles are enough
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 4, g: 0.8}
          - {a: 1, b: 3, g: 0.7}
          - {a: 2, b: 4, g: 0.9}
        let:
          D: 2^b - 2^a
          N: D * (b - a) / g
        prompt: |
          The area under $y = 2^x$ from $x = @{a}$ to $x = @{b}$ is estimated twice with $n$ rectangles of equal width, once with left endpoints and once with right endpoints. What is the least $n$ for which the two estimates differ by less than @{g}?
        number:
          answer: ceil(N)
          slips:
            - value: floor(N)
              why: That rounds down, which leaves the gap slightly above @{g}.
            - value: ceil(D / g)
              why: That takes each width as $1/n$. The interval has the length @{b - a}.
            - value: floor(2^b * (b - a) / g + 1e-9) + 1
              why: That uses the last height alone. The left estimate has a height of its own, @{2^a}, which must be subtracted.
        run:
          python: |
            def total(n, first): return sum(2 ** (@{a} + k * @{b - a} / n) * @{b - a} / n for k in range(first, n + first))
            print(next(n for n in range(1, 200) if total(n, 1) - total(n, 0) < @{g}))
        steps:
          - title: Find which heights the two estimates share
            text: |
              Each inner division point is the right end of one strip and the left end of the next. When we subtract, only the two outer heights survive.
              $$2^@{b} - 2^@{a} = @{D}$$
          - title: Write the gap between the estimates
            text: |
              Every height is multiplied by the width $@{b - a}/n$. So the estimates differ by $@{D * (b - a)}/n$.
          - title: Make that gap small enough
            text: |
              It is below @{g} when
              $$n > \frac{@{D * (b - a)}}{@{g}} \approx @{fix(N, 1)}$$
              The least such whole number is @{ceil(N)}.
        takeaway: Left and right estimates differ by one strip's width times the function's total change.
