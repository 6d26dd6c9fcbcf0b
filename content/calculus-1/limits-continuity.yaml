skills:
  - Read one-sided and two-sided limits from a graph
  - Resolve a 0/0 limit by factoring or with a conjugate
  - Trap a limit with the squeeze theorem
  - Find asymptotes from infinite limits and limits at infinity
  - Choose constants that make a piecewise function continuous
  - Locate solutions with the intermediate value theorem
lessons:
  - id: approaching-a-point
    title: Approaching a Point
    cards:
      - title: A limit looks nearby
        text: |
          The **limit** of $f$ at $a$ is the height that the graph approaches as $x$ closes in on $a$. The value $f(a)$ plays no part.

          We write $x \to a^-$ for an approach from the left and $x \to a^+$ for one from the right. The two-sided limit exists only if these agree.

          Here the limit at 2 is 3, although the filled dot says that $f(2) = 1$. At 4, the left side approaches 4 and the right side 2, so there is no two-sided limit.
        figures:
          - alt: A line rises through an open dot at (2, 3) to a filled dot at (4, 4). A lone filled dot sits at (2, 1). The graph resumes from an open dot at (4, 2).
            plot: |
              x 0..6 "x" step=1
              y 0..5 "y" step=1
              axes height=140
              line 0,2 4,4 blue
              line 4,2 6,1 blue
              point 2,3 open blue
              point 2,1 blue
              point 4,4 blue
              point 4,2 open blue
      - title: Zero over zero means simplify
        text: |
          Given a formula, try substituting. A nonzero number over zero means that there is no finite limit. But $0/0$ decides nothing: it usually means that the top and bottom share a factor.

          As $x \to 5$, the input is never 5 itself, so we may cancel $x - 5$:
          $$\begin{aligned} \frac{x^2 - 25}{x^2 - 5x} &= \frac{(x - 5)(x + 5)}{x(x - 5)} \\ &= \frac{x + 5}{x} \end{aligned}$$
          Now substitution works, and the limit is $10/5 = 2$.
      - title: A conjugate clears a root
        text: |
          A square root can hide the shared factor. Multiply the top and bottom by the **conjugate**, the same two terms with the opposite sign between them. That makes a difference of squares, which has no root.

          As $x \to 9$,
          $$\begin{aligned} \frac{\sqrt{x} - 3}{x - 9} &= \frac{x - 9}{(x - 9)(\sqrt{x} + 3)} \\ &= \frac{1}{\sqrt{x} + 3} \end{aligned}$$
          which approaches $1/6$. Leave the other product in factored form, so that you can see what cancels.
    problems:
      - id: read-a-jump
        title: Four readings at one break
        skill: 1
        variants:
          - {a: 3, L: 4, R: 1, V: 5}
          - {a: 2, L: 1, R: 5, V: 3}
        prompt: |
          Use the graph of $f$ to match each expression to its value.
        figures:
          - alt: From the left, a line runs to an open dot at (@{a}, @{L}). Another runs to the right from an open dot at (@{a}, @{R}). A lone filled dot sits at (@{a}, @{V}).
            plot: |
              x 0..6 "x" step=1
              y 0..6 "y" step=1
              line 0,2 @{a},@{L} blue
              line @{a},@{R} 6,3 blue
              point @{a},@{L} open blue
              point @{a},@{R} open blue
              point @{a},@{V} blue
        match:
          - left: $\lim_{x \to @{a}^-} f(x)$
            right: '@{L}'
            why: Inputs below @{a} lie on the left piece, which heads for height @{L}.
          - left: $\lim_{x \to @{a}^+} f(x)$
            right: '@{R}'
            why: Inputs above @{a} lie on the right piece, which heads for height @{R}.
          - left: $\lim_{x \to @{a}} f(x)$
            right: Does not exist
            why: The two sides approach different heights, @{L} and @{R}.
          - left: $f(@{a})$
            right: '@{V}'
            why: Only the filled dot belongs to the graph at $x = @{a}$.
        steps:
          - title: Trace the graph toward the break from each side
            text: |
              An open dot is missing from the graph, but it still shows where a piece is heading. From the left the heights approach @{L}, and from the right they approach @{R}.
          - title: Compare the two approaches
            text: |
              A two-sided limit needs one height that both sides approach. Since $@{L} \ne @{R}$, there is none.
          - title: Read the value at the point itself
            text: |
              The filled dot gives $f(@{a}) = @{V}$. Moving that dot up or down would change none of the limits.
        takeaway: Limits come from where the pieces are heading, and the function's value comes from the filled dot.
      - id: factor-and-cancel
        title: A quotient of two quadratics
        skill: 2
        variants:
          - {a: 3, p: -4, q: 1}
          - {a: 2, p: 5, q: -3}
          - {a: -1, p: 4, q: 3}
        prompt: |
          Find this limit as a decimal.
          $$\lim_{x \to @{a}} \frac{@{poly([1, -a - p, a * p])}}{@{poly([1, -a - q, a * q])}}$$
        number:
          answer: (a - p) / (a - q)
          slips:
            - value: '0'
              why: The top does approach zero, but so does the bottom. The ratio of two small numbers need not be small.
            - value: '1'
              why: That treats $0/0$ as 1. The top and bottom shrink at different rates, which the leftover factors reveal.
            - value: (a + p) / (a + q)
              why: That reverses the signs in the leftover factors. Multiplying back out shows that they are $@{factor(p)}$ and $@{factor(q)}$.
        verify: near(answer, limit(f(t) = (t^2 - (a + p)*t + a*p) / (t^2 - (a + q)*t + a*q), a))
        steps:
          - title: See what substitution gives
            text: |
              At $x = @{a}$ the top and bottom are both zero. A polynomial that is zero there has the factor $@{factor(a)}$, so both must contain it.
          - title: Factor the top and the bottom
            text: |
              In each, the other factor must supply the right constant term, $@{a * p}$ on top and $@{a * q}$ below.
              $$\frac{@{factor(a)}@{factor(p)}}{@{factor(a)}@{factor(q)}}$$
          - title: Cancel and substitute again
            text: |
              The limit uses only $x \ne @{a}$, where the shared factor is not zero and can be canceled.
              $$\lim_{x \to @{a}} \frac{@{poly([1, -p])}}{@{poly([1, -q])}} = \frac{@{a - p}}{@{a - q}} = @{(a - p) / (a - q)}$$
        takeaway: When two polynomials give $0/0$ at $x = a$, both have the factor $x - a$.
      - id: root-in-denominator
        title: A root in the denominator
        skill: 2
        kind: chain
        variants:
          - {a: 2, c: 7}
          - {a: 5, c: -1}
          - {a: 3, c: 13}
        let:
          r: sqrt(a + c)
        prompt: |
          Evaluate
          $$\lim_{x \to @{a}} \frac{x^2 - @{a^2}}{\sqrt{x @{signed(c)}} - @{r}}$$
        number:
          answer: 4 * a * r
          slips:
            - value: 2 * a * r
              why: That counts only one term of the conjugate. Both approach @{r}, so the conjugate approaches @{2 * r}.
            - value: 2 * r
              why: That cancels all of $x^2 - @{a^2}$ against $x - @{a}$. The factor $x + @{a}$ stays.
            - value: '0'
              why: That looks only at the top. The bottom approaches zero too, so the quotient must be rewritten.
        verify: near(answer, limit(f(t) = (t^2 - a^2) / (sqrt(t + c) - sqrt(a + c)), a))
        steps:
          - title: Clear the root from the bottom
            text: |
              Substitution gives $0/0$, and the root hides the shared factor. Multiply the top and bottom by $\sqrt{x @{signed(c)}} + @{r}$. The bottom becomes a difference of squares:
              $$(x @{signed(c)}) - @{r^2} = x - @{a}$$
          - title: Find the same factor on top
            text: |
              The original top is a difference of squares too, so the quotient is now
              $$\frac{(x - @{a})(x + @{a})(\sqrt{x @{signed(c)}} + @{r})}{x - @{a}}$$
          - title: Substitute into what remains
            text: |
              Canceling $x - @{a}$ removes the division by zero. At $x = @{a}$ the other two factors give
              $$(@{a} + @{a})(\sqrt{@{r^2}} + @{r}) = @{4 * a * r}$$
        takeaway: Use the conjugate of whichever part holds the root, and keep the other part factored.
      - id: squared-approach
        title: A limit with a function inside
        skill: 1
        kind: chain
        variants:
          - {a: 3, s: -1, L: 5, R: 2, V: 1}
          - {a: 2, s: 1, L: 1, R: 4, V: 5}
          - {a: 4, s: -1, L: 2, R: 5, V: 3}
        let:
          side: 's < 0 ? "left" : "right"'
          key: 's < 0 ? L : R'
          other: 's < 0 ? R : L'
        prompt: |
          The graph of $f$ is shown. What is this limit?
          $$\lim_{x \to 0} f(@{a} @{term(s, "x^2")})$$
        figures:
          - alt: A curve arrives from the left at an open dot at (@{a}, @{L}). Another leaves to the right from an open dot at (@{a}, @{R}). A filled dot sits at (@{a}, @{V}).
            plot: |
              x 0..6 "x" step=1
              y 0..6 "y" step=1
              fn 3.5 + (@{L} - 3.5)*(x/@{a})^2 on=0..@{a} blue
              fn 3 + (@{R} - 3)*((6 - x)/@{6 - a})^2 on=@{a}..6 blue
              point @{a},@{L} open blue
              point @{a},@{R} open blue
              point @{a},@{V} blue
        choice:
          right: It equals @{key}
          wrong:
            - text: It equals @{other}
              why: That follows the wrong piece. Since $x^2 > 0$ for $x \ne 0$, the input stays to the @{side} of @{a}.
            - text: It equals @{V}
              why: That substitutes $x = 0$ to get $f(@{a})$. The input only approaches @{a}, so the filled dot is never used.
            - text: It does not exist
              why: That is true of the two-sided limit of $f$ at @{a}. Here the input reaches @{a} from one side only.
        steps:
          - title: Follow the inner expression
            text: |
              The number fed to $f$ is $u = @{a} @{term(s, "x^2")}$. As $x \to 0$ it approaches @{a}, just where the graph jumps, so the side matters.
          - title: Decide which side the input comes from
            text: |
              Whether $x$ is $0.1$ or $-0.1$, its square is $0.01$ and $u = @{a + s * 0.01}$. Both signs of $x$ put $u$ to the @{side} of @{a}.
          - title: Read that one-sided limit
            text: |
              Only the @{side} piece is ever used, and it heads for the open dot at height @{key}. So the limit exists and equals @{key}.
        takeaway: When a function sits inside another, ask both what the inside approaches and from which side.
      - id: make-the-limit-exist
        title: A limit with an unknown coefficient
        skill: 2
        kind: chain
        variants:
          - {a: 2, c: -10}
          - {a: 3, c: 12}
          - {a: 4, c: -8}
        let:
          k: -(a^2 + c) / a
          p: c / a
        prompt: |
          For exactly one value of the constant $k$, this limit is a finite number.
          $$\lim_{x \to @{a}} \frac{x^2 + kx @{signed(c)}}{x - @{a}}$$
          What is the **limit** in that case?
        number:
          answer: a - p
          slips:
            - value: k
              why: That is $k$. It still has to go into the quotient so that the limit can be found.
            - value: '0'
              why: The top must approach zero, but the quotient need not. Cancel the shared factor to see what is left.
            - value: a + p
              why: That takes the second factor as $@{factor(-p)}$, which would make the constant term $@{-c}$.
        verify: w = round(root(g(z) = a^2 + z*a + c, -50, 50), 6); near(answer, limit(f(t) = (t^2 + w*t + c) / (t - a), a))
        steps:
          - title: Ask what the top must approach
            text: |
              The bottom approaches zero. If the top approached anything but zero, the quotient would grow without bound. So the top must vanish at $x = @{a}$.
          - title: Solve for the constant
            text: |
              Put $x = @{a}$ into the top and set it to zero.
              $$\begin{aligned} @{a^2} + @{a}k @{signed(c)} &= 0 \\ @{a}k &= @{a * k} \\ k &= @{k} \end{aligned}$$
          - title: Factor and take the limit
            text: |
              With this $k$, the top shares a factor with the bottom.
              $$@{poly([1, k, c])} = @{factor(a)}@{factor(p)}$$
              Canceling leaves $@{poly([1, -p])}$, which approaches $@{a} @{signed(-p)} = @{a - p}$.
        takeaway: If a quotient has a finite limit while its bottom approaches zero, its top must approach zero too.
  - id: squeezes-and-asymptotes
    title: Squeezes and Asymptotes
    cards:
      - title: Trapped between two bounds
        text: |
          Suppose that $g(x) \le f(x) \le h(x)$ near $a$, and that $g$ and $h$ approach the **same** limit there. The **squeeze theorem** says that $f$ has that limit too. It also works as $x \to \infty$.

          Use it when a factor oscillates. Near zero, $\sin(1/x)$ swings ever faster, but it never leaves the range from $-1$ to $1$. So
          $$-|x| \le x\sin(1/x) \le |x|$$
          Both bounds approach 0, which forces the middle to approach 0.
        figures:
          - alt: A curve oscillates ever faster near the origin, pinched between the dashed graphs of the absolute value of x and its negative.
            plot: |
              x -0.3..0.3 "x" bare
              y -0.32..0.32 "y" bare
              axes height=150 nogrid
              fn x*sin(1/x) on=0.01..0.3 blue thin
              fn x*sin(1/x) on=-0.3..-0.01 blue thin
              fn abs(x) "|x|" dashed orange at=0.22 above-left
              fn -abs(x) "−|x|" dashed orange at=0.14 below-left
      - title: Vertical asymptotes and holes
        text: |
          When the bottom of a fraction approaches zero and the top does not, the values grow without bound. The graph has a **vertical asymptote**, and the signs tell you which way each side goes.
          $$\frac{x - 1}{(x - 1)(x - 6)} = \frac{1}{x - 6}$$
          Just right of 6 the bottom is tiny and positive, so the limit is $+\infty$. Just left of 6 it is $-\infty$.

          At $x = 1$ the troublesome factor cancels and the limit is finite. That leaves only a **hole**.
      - title: Far from the origin
        text: |
          If $f(x) \to L$ as $x \to \infty$ or as $x \to -\infty$, the line $y = L$ is a **horizontal asymptote**. To find it, divide the top and bottom by the highest power of $x$ in the bottom.
          $$\frac{7x^2 + x}{2x^2 - 9} = \frac{7 + 1/x}{2 - 9/x^2}$$
          The small terms fade, so the limit is $7/2$.

          Take care with roots: $\sqrt{x^2}$ is $|x|$, which equals $-x$ when $x$ is negative.
    problems:
      - id: four-ends-of-a-fraction
        title: Four limits of one fraction
        skill: 4
        variants:
          - {k: 3, a: 2}
          - {k: 5, a: 4}
        prompt: |
          Match each way of moving $x$ to the limit of
          $$f(x) = \frac{@{k}x}{@{a} - x}$$
        match:
          - left: $x \to @{a}^-$
            right: $+\infty$
            why: The top is near @{k * a}, and the bottom is tiny and positive when $x < @{a}$.
          - left: $x \to @{a}^+$
            right: $-\infty$
            why: The top is near @{k * a}, and the bottom is tiny and negative when $x > @{a}$.
          - left: $x \to \infty$
            right: $-@{k}$
            why: Far out the @{a} hardly matters, so the fraction is close to $@{k}x/(-x)$.
          - left: $x \to 0$
            right: $0$
            why: The top approaches zero while the bottom approaches @{a}.
        steps:
          - title: Substitute where the bottom is not zero
            text: |
              Nothing goes wrong at $x = 0$, so the limit there is $0/@{a} = 0$.
          - title: Test the sign on each side of the bottom's zero
            text: |
              Near $x = @{a}$, a top of about @{k * a} is divided by something tiny. At $x = @{a - 0.01}$ the bottom is $0.01$, so the left side goes to $+\infty$. At $x = @{a + 0.01}$ it is $-0.01$, so the right side goes to $-\infty$.
          - title: Divide through for large inputs
            text: |
              Dividing the top and bottom by $x$ shows which part fades.
              $$\lim_{x \to \infty} \frac{@{k}}{@{a}/x - 1} = \frac{@{k}}{0 - 1} = -@{k}$$
        takeaway: Test the signs of the top and bottom on each side, since an approach from the right need not give $+\infty$.
      - id: build-a-squeeze
        title: Building a pair of bounds
        skill: 3
        variants:
          - {k: 3, n: 2}
          - {k: 5, n: 4}
        prompt: |
          These moves prove that
          $$\lim_{x \to 0} x^@{n} e^{\cos(@{k}/x)} = 0$$
          Order them so that each uses the result of the one before.
        order:
          - text: Write $-1 \le \cos(@{k}/x) \le 1$
            why: The range of the cosine is the only inequality known at the outset.
          - text: Raise $e$ to each of the three parts
            why: This acts on the bounds for the cosine. It must come before the factor $x^@{n}$, which is not in the exponent.
          - text: Multiply all three parts by $x^@{n}$
            why: Once the middle is the exponential, this factor turns it into the whole function.
          - text: Show that both outer parts approach 0
            why: The outer parts shrink to zero only after they have gained the factor $x^@{n}$.
          - text: Apply the squeeze theorem
            why: The theorem needs bounds that are already known to share a limit.
        steps:
          - title: Bound the part that oscillates
            text: |
              As $x \to 0$, $\cos(@{k}/x)$ has no limit, so we cannot multiply limits. But like any cosine it stays between $-1$ and $1$.
          - title: Build outward to the whole function
            text: |
              The exponential is increasing, so it keeps the order.
              $$e^{-1} \le e^{\cos(@{k}/x)} \le e$$
              So does multiplying by $x^@{n}$, which is positive.
              $$\frac{x^@{n}}{e} \le x^@{n} e^{\cos(@{k}/x)} \le e x^@{n}$$
          - title: Close the trap
            text: |
              Each bound is a constant times $x^@{n}$, so both approach 0. The function between them must do the same.
        takeaway: Start a squeeze from the bounded piece, and rebuild the function with moves that keep the inequalities.
      - id: hole-or-asymptote
        title: All the asymptotes of a rational function
        skill: 4
        kind: chain
        variants:
          - {k: 2, a: 3, q: 1}
          - {k: 3, a: 2, q: -6}
          - {k: 4, a: 1, q: 2}
        prompt: |
          Which is the complete list of asymptotes of this function?
          $$f(x) = \frac{@{poly([k, 0, -k * a^2])}}{@{poly([1, -a - q, a * q])}}$$
        choice:
          show: '$x = @{it[2]}$ and $y = @{it[1]}$'
          right: {value: '[k, q, q]'}
          wrong:
            - value: '[k, q, a]'
              text: $x = @{q}$, $x = @{a}$ and $y = @{k}$
              why: That counts every zero of the bottom. The factor $@{factor(a)}$ cancels, so $x = @{a}$ is only a hole.
            - value: '[-k * a / q, q, q]'
              why: That divides the constant terms, which gives $f(0)$. Far from the origin the $x^2$ terms decide the height.
            - value: '[k, -a, -a]'
              why: That uses a zero of the top. At $x = @{-a}$ the graph simply crosses the axis.
        verify: f(t) = k*(t^2 - a^2) / (t^2 - (a + q)*t + a*q); near(answer[1], f(1e9)) and abs(f(answer[2] + 1e-6)) > 1e4 and abs(f(answer[3] + 1e-6)) > 1e4
        steps:
          - title: Factor to see what cancels
            text: |
              A zero of the bottom is only a candidate for an asymptote, since the top may be zero there too.
              $$f(x) = \frac{@{k}@{factor(a)}@{factor(-a)}}{@{factor(a)}@{factor(q)}}$$
          - title: Test each zero of the bottom
            text: |
              At $x = @{a}$ the factor cancels and the limit is finite, so this is a hole:
              $$\frac{@{k}(@{a} + @{a})}{@{a} @{signed(-q)}} = @{2 * k * a / (a - q)}$$
              At $x = @{q}$ the bottom approaches zero while the reduced top approaches $@{k * (q + a)}$. That is a vertical asymptote.
          - title: Look far to the left and right
            text: |
              Divide the reduced top and bottom by $x$.
              $$\frac{@{k}(1 + @{a}/x)}{1 @{signed(-q)}/x} \to @{k}$$
              This holds in both directions, so $y = @{k}$ is the only horizontal asymptote.
        takeaway: Cancel shared factors before naming vertical asymptotes, and use the leading terms for the horizontal one.
      - id: where-bounds-touch
        title: A limit from two inequalities
        skill: 3
        kind: chain
        variants:
          - {m: 2, c: 1, a: 3}
          - {m: -3, c: 4, a: 2}
          - {m: 4, c: 9, a: -1}
        prompt: |
          All that is known about $f$ is that, for every $x$,
          $$\begin{aligned} f(x) &\ge @{poly([m, c])} \\ f(x) &\le @{poly([1, m - 2 * a, c + a^2])} \end{aligned}$$
          There is just one number $a$ for which this fixes $\lim_{x \to a} f(x)$. What is the value of that **limit**?
        number:
          answer: m * a + c
          slips:
            - value: a
              why: That is $a$, the input where the bounds meet. The limit is their shared height there.
            - value: '0'
              why: The gap between the bounds approaches zero, but the bounds themselves do not.
            - value: c - m * a
              why: That reads the zero of $@{factor(a)}^2$ as $@{-a}$. The bounds are still @{4 * a^2} apart there.
        verify: hi(t) = t^2 + (m - 2*a)*t + c + a^2; near(answer, hi(argmin(gap(t) = hi(t) - m*t - c, -10, 10)), 1e-4)
        steps:
          - title: Measure the gap between the bounds
            text: |
              Wherever the bounds are apart, $f$ has room to wander. Subtract the lower one from the upper one.
              $$@{poly([1, -2 * a, a^2])} = @{factor(a)}^2$$
          - title: Find where the gap closes
            text: |
              This square is zero only at $x = @{a}$, so that is the one place where $f$ is pinched.
            figures:
              - alt: A parabola lies above a dashed line and touches it at the single point (@{a}, @{m * a + c}). The space between them is shaded.
                plot: |
                  x @{a - 3}..@{a + 3} "x" step=1
                  y @{m * a + c - 13}..@{m * a + c + 22} "y" step=10
                  axes height=140
                  shade (@{m})*x + @{c} + (x - (@{a}))^2, (@{m})*x + @{c} on=@{a - 3}..@{a + 3}
                  fn (@{m})*x + @{c} + (x - (@{a}))^2 blue
                  fn (@{m})*x + @{c} dashed orange
                  point @{a},@{m * a + c}
          - title: Take the limit of the bounds there
            text: |
              Both are polynomials, so substitute. They are equal at this point, with the value
              $$@{m}(@{a}) + @{c} = @{m * a + c}$$
              By the squeeze theorem, $f$ approaches the same number.
        takeaway: Bounds determine a limit only at a point where the gap between them closes.
      - id: root-far-to-the-left
        title: An asymptote far to the left
        skill: 4
        kind: chain
        variants:
          - {p: 6, q: 1, k: 2, c: 5}
          - {p: -12, q: 5, k: 3, c: 2}
          - {p: 2, q: -7, k: 5, c: 3}
        prompt: |
          As $x \to -\infty$, the graph of this function approaches the line $y = L$. Find $L$.
          $$f(x) = \frac{@{poly([p, q])}}{\sqrt{@{k^2}x^2 + @{c}}}$$
        number:
          answer: -p / k
          slips:
            - value: p / k
              why: That takes $\sqrt{x^2}$ to be $x$, which gives the asymptote on the right. For negative $x$ it is $-x$.
            - value: -p / k^2
              why: That brings the @{k^2} out of the root unchanged. It comes out as @{k}.
            - value: '0'
              why: That treats the bottom as having degree 2. Under the root, $x^2$ grows only as fast as $|x|$.
        verify: f(t) = (p*t + q) / sqrt(k^2*t^2 + c); near(answer, f(-1e9))
        steps:
          - title: Pull the highest power out of the root
            text: |
              Factor $x^2$ from the inside. A square root is never negative, so it comes out as $|x|$.
              $$\sqrt{@{k^2}x^2 + @{c}} = |x|\sqrt{@{k^2} + @{c}/x^2}$$
          - title: Use the direction of travel
            text: |
              Here $x$ is negative, so $|x| = -x$. Dividing the top and bottom by $x$ leaves that minus sign behind.
              $$f(x) = \frac{@{p} @{signed(q)}/x}{-\sqrt{@{k^2} + @{c}/x^2}}$$
          - title: Let the small terms fade
            text: |
              Both $1/x$ and $1/x^2$ approach zero.
              $$L = \frac{@{p}}{-\sqrt{@{k^2}}} = @{-p / k}$$
              The sign fits: far to the left, the original top is @{p > 0 ? "negative" : "positive"} and the root is positive.
        takeaway: Because $\sqrt{x^2} = |x|$, a function with a root can have different asymptotes at its two ends.
  - id: unbroken-graphs
    title: Unbroken Graphs
    cards:
      - title: Continuity is a three-way agreement
        text: |
          A function is **continuous** at $a$ when its left limit, its right limit and its value $f(a)$ all exist and are equal. Polynomials are continuous everywhere, and their quotients are continuous wherever the bottom is not zero.

          A piecewise function needs checking at each join.
          $$f(x) = \begin{cases} x + k, & x < 4 \\ x^2, & x \ge 4 \end{cases}$$
          The left piece approaches $4 + k$, and the right piece starts at 16. They meet only if $k = 12$.
      - title: No height gets skipped
        text: |
          The **intermediate value theorem** says that if $f$ is continuous on $[a, b]$, it takes every value between $f(a)$ and $f(b)$ somewhere in that interval.

          It promises **at least one** such point. There may be more, as there are here for the height $N$. It says nothing about heights outside that range, and nothing at all if the graph has a break in the interval.
        figures:
          - alt: A wavy curve starts below the dashed level N at a and ends above it at b. It crosses that level three times.
            plot: |
              x 0..8 "x" bare
              y 0..6 "y" bare
              axes height=140 nogrid
              curve 1,1 3,3.8 4.8,2.3 7,5.2 blue
              hline 3
              ytick 3 "N"
              point 1,1
              point 7,5.2
              xtick 1 "a"
              xtick 7 "b"
      - title: A sign change traps a solution
        text: |
          To show that an equation has a solution, move everything to one side and look for a change of sign.

          For $\cos x = x$, let $f(x) = \cos x - x$, which is continuous. Then $f(0) = 1$ is positive and $f(1) \approx -0.46$ is negative. Zero lies between those heights, so the equation has a solution between 0 and 1, even though algebra cannot isolate it.
    problems:
      - id: close-the-gap
        title: A constant in both pieces
        skill: 5
        variants:
          - {a: 2, c: -1, m: 4}
          - {a: 3, c: -1, m: 5}
          - {a: 2, c: 9, m: 3}
        let:
          K: (m * a - c) / (a^2 - 1)
        prompt: |
          Which value of $k$ makes $f$ continuous everywhere?
          $$f(x) = \begin{cases} kx^2 @{signed(c)}, & x \le @{a} \\ @{m}x + k, & x > @{a} \end{cases}$$
        number:
          answer: K
          slips:
            - value: c
              why: That matches the constant terms, so the formulas agree at $x = 0$. They have to agree at the join, $x = @{a}$.
            - value: (m * a - c) / (a^2 + 1)
              why: That adds $k$ to $@{a^2}k$ when bringing it across the equation. It must be subtracted.
        verify: 'f(t) = t <= a ? answer*t^2 + c : m*t + answer; abs(f(a + 1e-8) - f(a - 1e-8)) < 1e-5'
        steps:
          - title: Find the height of each piece at the join
            text: |
              Each piece is a polynomial, so a break is possible only at $x = @{a}$. The left piece ends at $@{a^2}k @{signed(c)}$, and the right piece approaches $@{m * a} + k$.
          - title: Make the heights equal
            text: |
              The unknown moves both pieces, so collect it on one side.
              $$\begin{aligned} @{a^2}k @{signed(c)} &= @{m * a} + k \\ @{a^2 - 1}k &= @{m * a - c} \\ k &= @{K} \end{aligned}$$
          - title: Confirm that the pieces meet
            text: |
              With this $k$, the left height is $@{a^2}(@{K}) @{signed(c)} = @{a^2 * K + c}$ and the right height is $@{m * a} @{signed(K)} = @{m * a + K}$.
        takeaway: To close a gap, put the join's $x$ into both formulas and set the results equal.
      - id: bracket-a-solution
        title: Bracketing the solution of a cubic
        skill: 6
        variants:
          - {p: 2, N: 7, lo: 1, key: b}
          - {p: 3, N: 20, lo: 2, key: c}
          - {p: 4, N: 50, lo: 3, key: d}
        prompt: |
          In which interval does the intermediate value theorem guarantee a solution of $x^3 + @{p}x = @{N}$?
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: $[0, 1]$
              value: '[0, 1]'
              why: The left side is zero at $x = 0$, but the target is @{N}. On this interval it gets no higher than @{1 + p}.
            - id: b
              text: $[1, 2]$
              value: '[1, 2]'
              why: The left side runs from @{1 + p} to @{8 + 2 * p} here. Both ends fall short of @{N}, so nothing forces a crossing.
            - id: c
              text: $[2, 3]$
              value: '[2, 3]'
              why: The left side runs from @{8 + 2 * p} to @{27 + 3 * p} here. The theorem needs @{N} to lie between those end values.
            - id: d
              text: $[3, 4]$
              value: '[3, 4]'
              why: The left side is already @{27 + 3 * p} at $x = 3$, so it passed @{N} before this interval began.
        verify: r = root(f(t) = t^3 + p*t - N, -10, 10); answer[1] < r and r < answer[2]
        steps:
          - title: Turn the equation into a search for a zero
            text: |
              Let $f(x) = x^3 + @{p}x - @{N}$. It is a polynomial, so it is continuous and cannot change sign without passing through zero.
          - title: Evaluate at the ends of the intervals
            text: |
              The theorem uses only the end values.

              | $x$ | $f(x)$ |
              |---|---|
              | 0 | $@{-N}$ |
              | 1 | $@{1 + p - N}$ |
              | 2 | $@{8 + 2 * p - N}$ |
              | 3 | $@{27 + 3 * p - N}$ |
              | 4 | $@{64 + 4 * p - N}$ |
          - title: Look for the change of sign
            text: |
              Since $f(@{lo})$ is negative and $f(@{lo + 1})$ is positive, $f$ is zero somewhere in $[@{lo}, @{lo + 1}]$. No other neighboring pair has opposite signs.
        takeaway: Move everything to one side, and a sign change of a continuous function brackets a solution.
      - id: sign-change-without-zero
        title: What a change of sign proves
        skill: 6
        variants:
          - {a: 2, c: 3}
          - {a: 3, c: 1}
        prompt: |
          This function has $f(@{a - 1}) = @{-((a - 1)^2 + c)}$ and $f(@{a + 1}) = @{(a + 1)^2 + c}$.
          $$f(x) = \frac{x^2 + @{c}}{x - @{a}}$$
          How many zeros does it have between @{a - 1} and @{a + 1}, and why?
        choice:
          right: None, as its numerator is never zero
          wrong:
            - text: At least one, as its sign changes
              why: A sign change forces a zero only for a function that is continuous on the whole interval. This one breaks at $x = @{a}$.
            - text: Exactly one, where $x - @{a}$ is zero
              why: A zero denominator makes the fraction undefined, not zero.
            - text: None, as a break rules out any zero
              why: A break only removes the theorem's guarantee. With a different numerator, the graph could have both a break and a zero.
        steps:
          - title: Check the condition of the theorem
            text: |
              The intermediate value theorem needs continuity on all of $[@{a - 1}, @{a + 1}]$. But $f(@{a})$ is undefined, so the theorem says nothing either way.
          - title: Search for a zero directly
            text: |
              A fraction is zero only where its top is zero. Since $x^2 + @{c} \ge @{c}$ for every $x$, that never happens.
          - title: Explain the change of sign
            text: |
              The graph gets from below the axis to above it at a vertical asymptote, without ever crossing.
            figures:
              - alt: The curve plunges downward to the left of the dashed line x = @{a}, and comes down from far above to its right. It never meets the x axis.
                plot: |
                  x 0..5 "x" step=1
                  y -60..60 "y" step=30
                  axes height=140
                  fn (x^2 + @{c})/(x - @{a}) blue
                  vline @{a}
        takeaway: A function can change sign at a break, so check continuity before claiming a zero.
      - id: fewest-crossings
        title: Counting guaranteed solutions
        skill: 6
        kind: chain
        variants:
          - {Y: [-2, 4, 1, 5, -1], k: 3}
          - {Y: [5, -2, 1, -1, 4], k: 2}
          - {Y: [1, 5, -1, 4, 6], k: 3}
        let:
          n: countOf(f(j) = (Y[j] - k) * (Y[j + 1] - k) < 0, 1, 4)
          z: countOf(f(j) = Y[j] * Y[j + 1] < 0, 1, 4)
        prompt: |
          A function $f$ is continuous on $[1, 5]$, and its graph passes through the five points shown. What is the smallest number of solutions that $f(x) = @{k}$ can have in this interval?
        figures:
          - alt: Five points are marked, at (1, @{Y[1]}), (2, @{Y[2]}), (3, @{Y[3]}), (4, @{Y[4]}) and (5, @{Y[5]}).
            plot: |
              x 0..6 "x" step=1
              y -3..7 "y" step=1
              axes height=220
              scatter 1,@{Y[1]} 2,@{Y[2]} 3,@{Y[3]} 4,@{Y[4]} 5,@{Y[5]}
        number:
          answer: n
          slips:
            - value: z
              why: That counts crossings of the $x$-axis, which solve $f(x) = 0$. Compare each height with @{k} instead.
            - value: '1'
              why: That uses the theorem only once. It applies separately between each pair of neighboring points.
        verify: 'g(t) = sum(map(1:5, w(j) = Y[j] * max(0, 1 - abs(t - j)))); answer == countOf(c(j) = (g(1 + (j - 1)/25) > k) != (g(1 + j/25) > k), 1, 100)'
        steps:
          - title: Compare each point with the target height
            text: |
              What matters is which side of the level $y = @{k}$ each point is on. From left to right, the values of $f(x) - @{k}$ are
              $$@{Y[1] - k},\ @{Y[2] - k},\ @{Y[3] - k},\ @{Y[4] - k},\ @{Y[5] - k}$$
          - title: Apply the theorem between neighbors
            text: |
              Each change of sign forces the unbroken graph through that level. The list changes sign @{n} times, in separate intervals, so there are at least @{n} solutions.
          - title: Check that no more are forced
            text: |
              Joining the dots with straight lines gives a continuous function with exactly @{n} solutions, so @{n} is the minimum.
            figures:
              - alt: Straight lines join the five points and cross the dashed level y = @{k} exactly @{n} times.
                plot: |
                  x 0..6 "x" step=1
                  y -4..8 "y" step=2
                  line 1,@{Y[1]} 2,@{Y[2]} 3,@{Y[3]} 4,@{Y[4]} 5,@{Y[5]} blue
                  hline @{k}
        takeaway: Each separate interval whose ends straddle a height guarantees one more solution.
      - id: bridge-two-pieces
        title: Bridging two pieces with a line
        skill: 5
        kind: chain
        variants:
          - {a: 2, c: 4, d: -2}
          - {a: 3, c: 5, d: -5}
          - {a: 2, c: 3, d: -8}
        let:
          H: c^2 + d
          M: (H - 2 * a) / (c - a)
          B: 2 * a - M * a
        prompt: |
          The constants $m$ and $b$ make this function continuous everywhere. Find $b$.
          $$f(x) = \begin{cases} \frac{x^2 - @{a^2}}{x - @{a}}, & x < @{a} \\ mx + b, & @{a} \le x \le @{c} \\ x^2 @{signed(d)}, & x > @{c} \end{cases}$$
        number:
          answer: B
          slips:
            - value: M
              why: That is the slope $m$. Put it back into either join's equation to get $b$.
            - value: -a * H / (c - a)
              why: That takes the limit of the quotient to be 0 because its top vanishes. After canceling, it approaches @{2 * a}.
            - value: 2 * a
              why: That is the line's height at $x = @{a}$, which is $@{a}m + b$ and not $b$ alone.
        verify: y1 = limit(f(t) = (t^2 - a^2) / (t - a), a, "left"); abs(det([[0, answer, 1], [a, y1, 1], [c, c^2 + d, 1]])) < 1e-4
        steps:
          - title: Find the height arriving at the left join
            text: |
              The quotient gives $0/0$ at $x = @{a}$, so factor it. For $x < @{a}$,
              $$\frac{(x - @{a})(x + @{a})}{x - @{a}} = x + @{a}$$
              which approaches @{2 * a}.
          - title: Find the height leaving the right join
            text: |
              The last piece is a polynomial, so its limit at $x = @{c}$ is $@{c}^2 @{signed(d)} = @{H}$.
          - title: Make the line meet both
            text: |
              Each join gives one equation.
              $$\begin{aligned} @{a}m + b &= @{2 * a} \\ @{c}m + b &= @{H} \end{aligned}$$
          - title: Solve the pair of equations
            text: |
              Subtracting one from the other removes $b$.
              $$m = \frac{@{H} - @{2 * a}}{@{c} - @{a}} = @{M}$$
              The left join then gives
              $$b = @{2 * a} - @{a}(@{M}) = @{B}$$
        takeaway: Each join supplies one equation, and a piece that is undefined at the join supplies its limit.
