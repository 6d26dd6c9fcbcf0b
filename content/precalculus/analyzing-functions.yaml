skills:
  - Work out which inputs a formula allows
  - Recognize and use even and odd symmetry
  - Read turning points and rising stretches from a graph
  - Compose functions and track the domain of the result
  - Find the formula of an inverse function
  - Cut down a domain until a function has an inverse
lessons:
  - id: domain-and-symmetry
    title: Domain and Symmetry
    cards:
      - title: Three things that limit a domain
        text: |
          The **domain** of a formula is the set of real inputs that give a real output. All of these must hold at once.

          - A denominator is not 0.
          - The inside of a square root is at least 0.
          - The inside of a logarithm is greater than 0.

          For $\frac{\sqrt{x + 1}}{x - 4}$, the root needs $x \ge -1$ and the denominator needs $x \ne 4$. The domain is $[-1, 4) \cup (4, \infty)$. A square bracket includes its endpoint, and a round one leaves it out.
      - title: Even and odd functions
        text: |
          Replace $x$ with $-x$ and simplify. A function is **even** if $f(-x) = f(x)$ for every input, so its graph is mirrored in the $y$-axis. It is **odd** if $f(-x) = -f(x)$, so a half turn about the origin leaves its graph unchanged.

          Even powers, constants, $|x|$ and $\cos x$ are even. Odd powers and $\sin x$ are odd.

          Most functions are neither. For $f(x) = x^2 + x$, we get $f(2) = 6$ and $f(-2) = 2$, which are neither equal nor opposite.
        figures:
          - alt: The even function x squared is mirrored in the y-axis. The odd function x cubed has half-turn symmetry about the origin.
            plot: |
              x -3..3 "x"
              y -4..4 "y" step=2
              fn x^2 "even" at=-1.6
              fn x^3 "odd" dashed at=-1.3
    problems:
      - id: root-over-a-line
        title: A root divided by a linear factor
        skill: 1
        variants:
          - {a: 5, b: 2}
          - {a: 3, b: -4}
          - {a: 7, b: -1}
        prompt: |
          What is the domain of this function?
          $$f(x) = \frac{\sqrt{@{2 * a} - 2x}}{@{poly([1, -b])}}$$
        choice:
          right:
            value: '"x <= a and x != b"'
            text: $(-\infty, @{b}) \cup (@{b}, @{a}]$
          wrong:
            - value: '"x < a and x != b"'
              text: $(-\infty, @{b}) \cup (@{b}, @{a})$
              why: That leaves out @{a}, but the square root of 0 exists, and a numerator may be 0.
            - value: '"x <= a"'
              text: $(-\infty, @{a}]$
              why: That checks only the root. At $x = @{b}$, the denominator is 0.
            - value: '"x >= a"'
              text: $[@{a}, \infty)$
              why: That divides an inequality by $-2$ without reversing it.
        verify: 'everywhere(f(x) = at(answer, x) == (x - b != 0 and im(sqrt(2 * a - 2 * x)) == 0), -10, 10)'
        steps:
          - title: Keep the inside of the root from being negative
            text: |
              We need $@{2 * a} - 2x \ge 0$. Adding $2x$ gives $@{2 * a} \ge 2x$, so $x \le @{a}$.
          - title: Find where the denominator vanishes
            text: |
              The denominator is 0 at $x = @{b}$. That input passes the root's test, so it must be removed separately.
          - title: Write what remains as intervals
            text: |
              Removing @{b} splits the ray in two. The endpoint @{a} stays, since $f(@{a}) = 0$.
              $$(-\infty, @{b}) \cup (@{b}, @{a}]$$
        takeaway: List the restriction from each part of a formula, and keep only the inputs that pass them all.
      - id: sort-by-symmetry
        title: The symmetry of three formulas
        skill: 2
        prompt: |
          Match each function to its symmetry.
        match:
          - left: $f(x) = x^3 \sin x$
            right: Even
            why: Both factors change sign, so their product does not.
          - left: $g(x) = \frac{x}{x^2 + 4}$
            right: Odd
            why: The numerator changes sign while the denominator stays the same.
          - left: $h(x) = x^3 + 5$
            right: Neither
            why: The cube changes sign but the 5 does not, even though 5 is an odd number.
        verify: 'sameFn("x^3 * sin(x)", "(-x)^3 * sin(-x)") and sameFn("-x / (x^2 + 4)", "(-x) / ((-x)^2 + 4)") and abs(at("x^3 + 5", 1)) != abs(at("x^3 + 5", -1))'
        steps:
          - title: Put the opposite input into the product
            text: |
              The cube and the sine each give a minus sign, and the two cancel.
              $$f(-x) = (-x^3)(-\sin x) = f(x)$$
          - title: Do the same for the quotient
            text: |
              Squaring removes the sign in the denominator, so just one minus sign is left.
              $$g(-x) = \frac{-x}{x^2 + 4} = -g(x)$$
          - title: Test the sum at one pair of inputs
            text: |
              We have $h(1) = 6$ and $h(-1) = 4$. These are neither equal nor opposite, and one failure rules out a symmetry.
        takeaway: Decide symmetry by substituting the opposite input, not by whether the numbers in the formula look odd or even.
      - id: integers-in-a-domain
        title: A logarithm in a denominator
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 6}
          - {a: 2, b: 4}
          - {a: 5, b: 7}
        prompt: |
          How many integers are in the domain of this function?
          $$f(x) = \frac{\sqrt{x + @{a}}}{\ln(@{b} - x)}$$
        number:
          answer: a + b - 1
          slips:
            - value: a + b
              why: That keeps $x = @{b - 1}$. The logarithm exists there, but it equals 0, and it is the denominator.
            - value: a + b + 1
              why: That keeps every integer from $-@{a}$ to @{b}. The logarithm is undefined at @{b} and is 0 at @{b - 1}.
            - value: a + b - 2
              why: That drops $x = -@{a}$, but a root in the numerator is allowed to be 0.
        verify: 'answer == countOf("im(sqrt(x + a)) == 0 and im(log(b - x)) == 0 and abs(log(b - x)) > 0 and abs(log(b - x)) < 100", -20, 20)'
        steps:
          - title: Find where the root and the logarithm both exist
            text: |
              The root needs $x + @{a} \ge 0$, and the logarithm needs $@{b} - x > 0$.
              $$-@{a} \le x < @{b}$$
          - title: Ask whether the denominator can be zero
            text: |
              A logarithm is 0 when its inside is 1. Solving $@{b} - x = 1$ gives $x = @{b - 1}$, which must go too.
          - title: Count the integers that are left
            text: |
              They run from $-@{a}$ to @{b - 2}. That is @{a} negatives, zero and @{b - 2} positives.
              $$@{a} + 1 + @{b - 2} = @{a + b - 1}$$
        takeaway: An expression in a denominator must both exist and be different from zero.
      - id: even-and-odd-parts
        title: Separating a sum by symmetry
        skill: 2
        kind: chain
        variants:
          - {c: 2, p: 11, q: 3}
          - {c: 3, p: 4, q: 14}
          - {c: 5, p: 9, q: -5}
        prompt: |
          The function $f$ is even, $g$ is odd, and $h(x) = f(x) + g(x)$. If $h(@{c}) = @{p}$ and $h(-@{c}) = @{q}$, what is $g(@{c})$?
        number:
          answer: (p - q) / 2
          slips:
            - value: (p + q) / 2
              why: Adding the two equations cancels the odd function, so that is $f(@{c})$.
            - value: p - q
              why: Subtracting the equations leaves two copies of $g(@{c})$, so the difference must be halved.
        verify: p - answer == q + answer
        steps:
          - title: Use the symmetries to rewrite the value at the negative input
            text: |
              Changing the sign of the input leaves $f$ alone and reverses $g$. So both facts involve the same two unknowns.
              $$\begin{aligned} f(@{c}) + g(@{c}) &= @{p} \\ f(@{c}) - g(@{c}) &= @{q} \end{aligned}$$
          - title: Eliminate the even function
            text: |
              Subtract the second equation from the first.
              $$2g(@{c}) = @{p} - @{par(q)} = @{p - q}$$
          - title: Solve and check
            text: |
              So $g(@{c}) = @{(p - q) / 2}$. Both equations then give the same value, $f(@{c}) = @{(p + q) / 2}$.
        takeaway: Half the difference of a function's values at opposite inputs is its odd part, and half their sum is its even part.
      - id: odd-plus-a-constant
        title: A value without the coefficients
        skill: 2
        kind: chain
        variants:
          - {k: 4, c: 3, v: 20}
          - {k: 5, c: 2, v: 21}
          - {k: -6, c: 4, v: 3}
        let:
          E: c^2 + k
        prompt: |
          For some constants $a$ and $b$,
          $$f(x) = ax^5 + b\sin x + x^2 @{signed(k)}$$
          If $f(@{c}) = @{v}$, what is $f(-@{c})$?
        number:
          answer: 2 * E - v
          slips:
            - value: -v
              why: That treats all of $f$ as odd. The square and the constant do not change sign.
            - value: 2 * c^2 - v
              why: That reverses the constant along with the odd terms. A constant is the same at every input.
            - value: E - v
              why: That is only the odd part at $-@{c}$. The even part, @{E}, must be added back.
        verify: 'A = (v - k - c^2 - 7 * sin(c)) / c^5; near(answer, A * (-c)^5 + 7 * sin(-c) + (-c)^2 + k)'
        steps:
          - title: Group the terms by their symmetry
            text: |
              One value cannot fix both $a$ and $b$, but we do not need them. The part $g(x) = ax^5 + b\sin x$ is odd whatever they are, and $x^2 @{signed(k)}$ is even.
          - title: Find the odd part at the given input
            text: |
              The even part is $@{c}^2 @{signed(k)} = @{E}$, so
              $$g(@{c}) = @{v} - @{E} = @{v - E}$$
          - title: Reverse only the odd part
            text: |
              At $-@{c}$, the odd part is @{E - v} and the even part is still @{E}.
              $$f(-@{c}) = @{E - v} + @{E} = @{2 * E - v}$$
        takeaway: When a function is neither even nor odd, split it into parts that are.
  - id: graphs-and-composition
    title: Graphs and Composition
    cards:
      - title: Where a graph rises and turns
        text: |
          A function is **increasing** on an interval if its graph rises from left to right there. We name the interval by its **inputs**.

          At a **turning point**, the graph switches between rising and falling, smoothly or at a corner. A peak is a **local maximum**, and a valley is a **local minimum**. This graph peaks at $(1, 3)$ and decreases for $1 < x < 4$.

          Turning points move with the graph. The graph of $f(x - 2)$ lies 2 units to the right, $-f(x)$ is upside down, and $|f(x)|$ folds the negative parts up.
        figures:
          - alt: A curve rises to a peak at (1, 3), falls to a valley at (4, 1), and rises again.
            plot: |
              x -1..6 "x" step=1
              y 0..4 "y" step=1
              axes height=120
              curve -0.5,0.5 1,3 4,1 5.5,3.5
              point 1,3
              point 4,1
      - title: Feed one function into another
        text: |
          The **composition** $f \circ g$ means $f(g(x))$. Apply $g$ first, and give its output to $f$.

          An input must pass two tests. It must be in the domain of $g$, and $g(x)$ must be in the domain of $f$.

          With $f(x) = x^2$ and $g(x) = \sqrt{x - 3}$,
          $$f(g(x)) = \left(\sqrt{x - 3}\right)^2 = x - 3$$
          The simplified formula seems to accept anything, but the domain is still $x \ge 3$, because $g$ has to act first.
    problems:
      - id: where-it-rises
        title: Where a curve is increasing
        skill: 3
        variants:
          - {p: -2, q: 2, lo: -3, hi: 4}
          - {p: -3, q: 1, lo: -2, hi: 3}
          - {p: -1, q: 3, lo: -4, hi: 2}
        prompt: |
          The whole graph of $f$ is shown. What is the largest open interval on which $f$ is increasing?
        figures:
          - alt: A curve starts at (−5, 1), falls to (@{p}, @{lo}), climbs to (@{q}, @{hi}) and falls to its end at (5, −1).
            plot: |
              x -6..6 "x" step=1
              y -5..5 "y" step=1
              axes height=200
              curve -5,1 @{p},@{lo} @{q},@{hi} 5,-1
              point -5,1
              point @{p},@{lo}
              point @{q},@{hi}
              point 5,-1
        choice:
          show: $(@{it[1]}, @{it[2]})$
          right: {value: '[p, q]'}
          wrong:
            - value: '[lo, hi]'
              why: Those are the heights of the turning points. An interval of increase is given by inputs.
            - value: '[p, 5]'
              why: That runs past the peak. The graph falls again after $x = @{q}$.
            - value: '[-5, p]'
              why: That stretch rises only when it is read from right to left.
        verify: 'X = [-5, p, q, 5]; Y = [1, lo, hi, -1]; K = filter([1, 2, 3], f(k) = Y[k + 1] > Y[k]); answer == [X[K[1]], X[K[1] + 1]]'
        steps:
          - title: Locate the turning points
            text: |
              The direction changes only at the valley $(@{p}, @{lo})$ and at the peak $(@{q}, @{hi})$.
          - title: Follow the graph from left to right
            text: |
              It falls into the valley, climbs to the peak, and falls again. The climb counts even while the graph is below the axis.
          - title: Name the climb by its inputs
            text: |
              It starts at $x = @{p}$ and ends at $x = @{q}$, so the interval is $(@{p}, @{q})$.
        takeaway: Intervals of increase run from the input at a valley to the input at the next peak.
      - id: compose-from-graphs
        title: A composition read from two graphs
        skill: 4
        variants:
          - {c: 2}
          - {c: 4}
          - {c: 0}
        let:
          F: '[0, 2, 4, 6, 5, 4, 3]'
          G: '[6, 5, 4, 3, 2, 1, 0]'
          u: 6 - c
        prompt: |
          Use the graphs to find $(f \circ g)(@{c})$.
        figures:
          - alt: The graph of f runs straight from (0, 0) to (3, 6) and then to (6, 3). The dashed graph of g runs straight from (0, 6) to (6, 0).
            plot: |
              x 0..7 "x" step=1
              y 0..7 "y" step=1
              axes height=190
              line 0,0 3,6 6,3 "f"
              line 0,6 6,0 "g" dashed at=4.5
        number:
          answer: F[u + 1]
          slips:
            - value: G[F[c + 1] + 1]
              why: That applies $f$ first and then $g$. In $f \circ g$, the function on the right acts first.
            - value: F[c + 1]
              why: That reads $f$ at the original input. Its input should be the output of $g$.
        verify: 'answer == at("min(2 * x, 9 - x)", at("6 - x", c))'
        steps:
          - title: Decide which function acts first
            text: |
              The notation means $f(g(@{c}))$, so we start inside, with $g$.
          - title: Read the inner value
            text: |
              At $x = @{c}$, the dashed graph has height @{u}. So $g(@{c}) = @{u}$.
          - title: Use that height as a new input
            text: |
              Go to $x = @{u}$ on the horizontal axis and read the solid graph. It gives $f(@{u}) = @{F[u + 1]}$.
        takeaway: In a composition, the height of the inner graph becomes the horizontal position on the outer one.
      - id: domain-of-a-composition
        title: The inputs that a composition refuses
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 1, k: 6}
          - {a: 3, b: -2, k: 12}
          - {a: 4, b: 3, k: 8}
        let:
          r: b + k / a
        prompt: |
          Exactly which real numbers are **not** in the domain of $f \circ g$?
          $$f(x) = \frac{1}{x - @{a}}, \quad g(x) = \frac{@{k}}{@{poly([1, -b])}}$$
        choice:
          show: $@{it[1]}$ and $@{it[2]}$
          right: {value: '[b, r]'}
          wrong:
            - value: '[b, a]'
              why: That bans @{a} as an input of $g$. It is the output of $g$ that must not be @{a}.
            - value: '[r, r]'
              text: Only $@{r}$
              why: That looks only at the simplified formula. At $x = @{b}$, the inner function has no value to pass on.
            - value: '[b, b]'
              text: Only $@{b}$
              why: That checks only the inner function. One of its outputs makes $f$ divide by 0.
        verify: 'everywhere(f(x) = (x == answer[1] or x == answer[2]) == (x == b or k / (x - b) == a), -10, 10)'
        steps:
          - title: Find what the inner function refuses
            text: |
              The input goes to $g$ first, and its denominator is 0 at $x = @{b}$.
          - title: Find which input sends a forbidden value onward
            text: |
              The outer function cannot take @{a}, so solve $g(x) = @{a}$.
              $$\begin{aligned} @{k} &= @{a}@{factor(b)} \\ @{k / a} &= @{poly([1, -b])} \\ x &= @{r} \end{aligned}$$
          - title: Combine the two failures
            text: |
              The chain breaks at its first link for $x = @{b}$, and at its second for $x = @{r}$. Every other input gets through.
        takeaway: Apply the outer function's restrictions to the inner function's output, and keep the inner function's own restrictions too.
      - id: turns-after-folding
        title: Turning points of an absolute value
        skill: 3
        kind: chain
        variants:
          - {s: -3, p: 3, q: -2, t: 4, z: 3}
          - {s: -3, p: 4, q: 1, t: 4, z: 1}
          - {s: 1, p: 4, q: -3, t: 3, z: 2}
        prompt: |
          The whole graph of $f$ is shown. How many turning points does the graph of $y = |f(x)|$ have? Count corners at which it changes direction, but not its two ends.
        figures:
          - alt: A curve starts at (−4, @{s}), climbs to (−2, @{p}), falls to (1, @{q}) and climbs to its end at (4, @{t}).
            plot: |
              x -5..5 "x" step=1
              y -4..5 "y" step=1
              curve -4,@{s} -2,@{p} 1,@{q} 4,@{t}
              point -4,@{s}
              point 4,@{t}
        number:
          answer: 2 + z
          slips:
            - value: '2'
              why: That counts only the turning points that $f$ already has. Folding makes a new corner wherever $f$ crosses the axis.
            - value: 4 + z
              why: That includes the two ends, where the graph stops but does not turn.
        run:
          python: |
            ys = [@{s}, @{p}, @{q}, @{t}]
            v = [abs(a + (b - a) * k / 420) for a, b in zip(ys, ys[1:]) for k in range(420)]
            print(sum((b - a) * (c - b) < 0 for a, b, c in zip(v, v[1:], v[2:])))
        steps:
          - title: Picture what the absolute value does to the graph
            text: |
              Parts above the $x$-axis stay put, and parts below it are reflected upward. A reflected turn is still a turn, so those at $x = -2$ and $x = 1$ both survive.
          - title: Look at what happens at a crossing
            text: |
              Where $f$ passes through 0, its absolute value falls to 0 and then rises, which makes a new valley. This graph has @{plural(z, "crossing")}.
          - title: Add the old turns and the new ones
            text: |
              There are $2 + @{z} = @{2 + z}$ turning points.
        takeaway: Taking an absolute value keeps every turning point and adds a valley at each crossing of the axis.
      - id: peak-of-a-composition
        title: The peak of a transformed function
        skill: 3
        kind: chain
        variants:
          - {p: -4, P: 5, q: 6, Q: -3, h: 2, k: 1}
          - {p: -3, P: 7, q: 5, Q: 2, h: 1, k: 8}
          - {p: 2, P: 4, q: 8, Q: -6, h: 4, k: 3}
        prompt: |
          The graph of $f$ has just two turning points, a local maximum at $(@{p}, @{P})$ and a local minimum at $(@{q}, @{Q})$. Where is the local **maximum** of this function?
          $$g(x) = @{k} - f(2x - @{h})$$
        choice:
          show: $(@{it[1]}, @{it[2]})$
          right: {value: '[(q + h) / 2, k - Q]'}
          wrong:
            - value: '[(p + h) / 2, k - P]'
              why: That follows the peak of $f$. The minus sign turns it into a valley of $g$.
            - value: '[2 * q - h, k - Q]'
              why: That puts @{q} in for $x$. It is the whole inside, $2x - @{h}$, that must equal @{q}.
            - value: '[q / 2 + h, k - Q]'
              why: That halves before adding @{h}. To undo $2x - @{h}$, add first and then halve.
        verify: '2 * answer[1] - h == q and answer[2] == max(k - P, k - Q)'
        steps:
          - title: Decide which turning point becomes the peak
            text: |
              We subtract $f$ from @{k}, so $g$ is high where $f$ is low. The peak of $g$ comes from the valley of $f$.
          - title: Find the input that reaches that turning point
            text: |
              The valley occurs when $f$ receives @{q}.
              $$\begin{aligned} 2x - @{h} &= @{q} \\ 2x &= @{q + h} \\ x &= @{(q + h) / 2} \end{aligned}$$
          - title: Work out the height there
            text: |
              At that input, $f$ returns $@{Q}$.
              $$g(@{(q + h) / 2}) = @{k} - @{par(Q)} = @{k - Q}$$
        takeaway: To follow a point through a transformation, solve for the new input and then calculate the new output.
  - id: inverse-functions
    title: Inverse Functions
    cards:
      - title: Run the function backward
        text: |
          The **inverse** $f^{-1}$ takes each output of $f$ back to its input, so $f(a) = b$ means $f^{-1}(b) = a$. It is not the reciprocal $1/f$.

          To find it, solve $y = f(x)$ for $x$. If $x$ appears twice, collect its terms and factor. For $y = \frac{x}{x + 2}$,
          $$\begin{aligned} xy + 2y &= x \\ 2y &= x(1 - y) \end{aligned}$$
          Dividing and renaming the input gives $f^{-1}(x) = \frac{2x}{1 - x}$.
      - title: One input for each output
        text: |
          A function has an inverse only if it is **one-to-one**, so that no horizontal line meets its graph twice. An unbroken graph passes this test on an interval only if it never turns there.

          The parabola $y = x^2$ fails, but its half with $x \ge 0$ passes and has the inverse $\sqrt{x}$. The inverse's outputs must lie in the domain that was kept.

          A general parabola $y = ax^2 + bx + c$ turns at $x = -\frac{b}{2a}$.
        figures:
          - alt: The right half of y = x squared and the graph of the square root of x are mirror images in the line y = x.
            plot: |
              x 0..4 "x" step=1
              y 0..4 "y" step=1
              axes equal
              fn x^2 on=0..2 "x²"
              fn sqrt(x) "√x"
              line 0,0 4,4 dashed gray
    problems:
      - id: undo-in-order
        title: Undoing four operations
        skill: 5
        prompt: |
          You are given an output of this function.
          $$f(x) = 2(x - 5)^3 + 7$$
          Put the operations in the order that recovers the input.
        order:
          - text: Subtract 7
            why: Adding 7 is the last thing that $f$ does, so it is the outermost layer.
          - text: Divide by 2
            why: With the 7 gone, what remains is twice the cube.
          - text: Take the cube root
            why: The cube stands alone only once the factor 2 has been removed.
          - text: Add 5
            why: The subtraction was inside the cube, so it can be reached only after the root.
        verify: 'sameFn("cbrt((2 * (x - 5)^3 + 7 - 7) / 2) + 5", "x", 6, 12)'
        steps:
          - title: List what the function does to an input
            text: |
              Working outward from $x$, it subtracts 5, cubes, doubles and adds 7.
          - title: Reverse both the operations and their order
            text: |
              The last one done is the first one undone. So subtract 7, halve, take the cube root and add 5.
              $$f^{-1}(x) = \sqrt[3]{\frac{x - 7}{2}} + 5$$
          - title: Try a round trip
            text: |
              The input 7 gives $2(2)^3 + 7 = 23$. Going back from 23 gives 16, 8, 2 and 7.
        takeaway: An inverse applies the opposite operations in the opposite order.
      - id: least-start-for-inverse
        title: How much of a parabola can be kept
        skill: 6
        variants:
          - {a: 2, h: 3, c: 5}
          - {a: 3, h: -2, c: 1}
          - {a: -2, h: 4, c: -9}
        let:
          b: -2 * a * h
        prompt: |
          What is the least value of $k$ for which this function has an inverse on the domain $x \ge k$?
          $$f(x) = @{poly([a, b, c])}$$
        number:
          answer: h
          slips:
            - value: -h
              why: That drops the minus sign in $-\frac{b}{2a}$.
            - value: c - a * h^2
              why: That is the height of the vertex. A domain is a set of inputs.
            - value: -b / 2
              why: That halves the coefficient of $x$ without dividing by the leading coefficient.
        verify: 'near(answer, argmin("sign(a) * (a * x^2 - 2 * a * h * x + c)", -20, 20), 0.001)'
        steps:
          - title: Find what stops a parabola from being one-to-one
            text: |
              Inputs equally far to the left and right of the vertex give the same output. So the domain must not reach both sides of it.
          - title: Locate the vertex
            text: |
              Use the first two coefficients.
              $$x = -\frac{@{b}}{2(@{a})} = @{h}$$
          - title: Keep as much as possible
            text: |
              From $x = @{h}$ onward, the graph only @{a > 0 ? "rises" : "falls"}. Starting any further left would include a matching pair, so $k = @{h}$.
        takeaway: The largest intervals on which a parabola is invertible end at its vertex.
      - id: inverse-of-a-quotient
        title: Inverting a quotient
        skill: 5
        variants:
          - {a: 2, b: 3, c: 5}
          - {a: 4, b: 1, c: 3}
          - {a: 3, b: 7, c: 2}
        prompt: |
          Which formula gives $f^{-1}(x)$?
          $$f(x) = \frac{@{a}x + @{b}}{x - @{c}}$$
        choice:
          show: $@{tex(it)}$
          right: {value: '"(c*x + b)/(x - a)"'}
          wrong:
            - value: '"(x - c)/(a*x + b)"'
              why: That is the reciprocal of $f(x)$. An inverse has to return the original input.
            - value: '"(b - c*x)/(x - a)"'
              why: That moves $-@{c}y$ across the equation without changing its sign.
            - value: '"(c*x + b)/(x + a)"'
              why: That moves $@{a}x$ across the equation without changing its sign.
        verify: 'near(at(answer, (a * 11 + b) / (11 - c)), 11) and near(at(answer, (a * 20 + b) / (20 - c)), 20)'
        steps:
          - title: Call the output y and clear the fraction
            text: |
              Multiply $y = f(x)$ by $x - @{c}$.
              $$xy - @{c}y = @{a}x + @{b}$$
          - title: Gather the terms that contain the input
            text: |
              Subtract $@{a}x$ and add $@{c}y$, so that $x$ can be factored out.
              $$\begin{aligned} xy - @{a}x &= @{c}y + @{b} \\ x(y - @{a}) &= @{c}y + @{b} \end{aligned}$$
          - title: Divide and rename
            text: |
              Dividing by $y - @{a}$ gives the input in terms of the output. Now call that output $x$.
              $$f^{-1}(x) = \frac{@{c}x + @{b}}{x - @{a}}$$
        takeaway: When the input appears twice, collect its terms on one side and factor it out.
      - id: inverse-of-a-left-half
        title: The inverse of half a parabola
        skill: 6
        kind: chain
        variants:
          - {h: 3, k: 2}
          - {h: 2, k: -5}
          - {h: 4, k: -7}
        prompt: |
          The function $f(x) = @{poly([1, -2 * h, h^2 + k])}$ is restricted to $x \le @{h}$. Which formula gives $f^{-1}(x)$?
        choice:
          show: '$@{it[1]} @{it[2] > 0 ? "+" : "-"} \sqrt{x @{signed(it[3])}}$'
          right: {value: '[h, -1, -k]'}
          wrong:
            - value: '[h, 1, -k]'
              why: The positive root gives values of at least @{h}, so it inverts the other half of the parabola.
            - value: '[-h, -1, -k]'
              why: That undoes $x - @{h}$ by subtracting @{h} again. It must be added.
            - value: '[h, -1, k]'
              why: That moves the constant $@{k}$ across the equation without changing its sign.
        verify: 't = h - 5; near(answer[1] + answer[2] * sqrt(t^2 - 2 * h * t + h^2 + k + answer[3]), t)'
        steps:
          - title: Rewrite the function so that the input appears once
            text: |
              Half of @{2 * h} is @{h}, and $(x - @{h})^2$ supplies a constant of @{h^2}. Completing the square gives
              $$y = (x - @{h})^2 @{signed(k)}$$
          - title: Undo the square
            text: |
              Isolate it, and allow for both roots.
              $$x - @{h} = \pm\sqrt{y @{signed(-k)}}$$
          - title: Let the domain choose the sign
            text: |
              Since $x \le @{h}$, the left side is never positive. Take the negative root, add @{h}, and rename the input.
              $$f^{-1}(x) = @{h} - \sqrt{x @{signed(-k)}}$$
        takeaway: The restricted domain of a function decides which square root belongs in its inverse.
      - id: widest-invertible-interval
        title: The widest interval with an inverse
        skill: 6
        kind: chain
        variants:
          - {p: -2, q: 8}
          - {p: -1, q: 5}
          - {p: -3, q: 11}
        let:
          m: (p + q) / 2
        prompt: |
          What is the **length** of the longest interval that contains 0 and on which this function is one-to-one?
          $$f(x) = \left|@{poly([1, -p - q, p * q])}\right|$$
        number:
          answer: m - p
          slips:
            - value: q - p
              why: That runs from one zero to the other. The graph rises and then falls between them, so it repeats its heights.
            - value: m
              why: That starts the interval at 0. It can extend left as far as the zero at $@{p}$.
        run:
          python: |
            def f(x): return abs(x * x - @{p + q} * x + (@{p * q}))
            lo = hi = 0
            while f(lo - 0.25) < f(lo): lo -= 0.25
            while f(hi + 0.25) > f(hi): hi += 0.25
            print(hi - lo)
        steps:
          - title: Find where the absolute value folds the graph
            text: |
              The inside factors as $@{factor(p)}@{factor(q)}$. It changes sign at $@{p}$ and @{q}, so $f$ has a valley at each.
          - title: Find the remaining turning point
            text: |
              The parabola's vertex is midway between its zeros, at $x = @{m}$. Folding turns it into a peak.
            figures:
              - alt: The graph falls to 0 at x = @{p}, rises to a peak at x = @{m}, falls to 0 at x = @{q}, and rises again.
                plot: |
                  x @{p - 2}..@{q + 2} "x" ticks=@{p},@{m},@{q}
                  y 0..@{1.5 * (m - p)^2} "y" bare
                  axes height=120
                  fn abs((x + @{-p}) * (x - @{q}))
          - title: Extend from zero to the nearest turn on each side
            text: |
              Passing a turning point would repeat an output. So the interval is $[@{p}, @{m}]$, and its length is $@{m} - (@{p}) = @{m - p}$.
        takeaway: A graph that rises or falls throughout an interval is invertible there, so cut the domain at neighboring turning points.
