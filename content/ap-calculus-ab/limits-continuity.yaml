skills:
  - Read one-sided and two-sided limits from graphs and tables
  - Find limits with the limit laws, algebra or the squeeze theorem
  - Tell removable, jump and infinite discontinuities apart
  - Choose a constant that makes a piecewise function continuous
  - Use limits involving infinity to find asymptotes
  - Decide what the Intermediate Value Theorem guarantees
lessons:
  - id: finding-limits
    title: Finding Limits
    cards:
      - title: A limit looks near a point, not at it
        text: |
          The limit of $f$ at $a$ is the height that $f(x)$ approaches as $x$ nears $a$. The value $f(a)$ plays no part. We write $x \to a^-$ for an approach from the left and $x \to a^+$ from the right. The two-sided limit exists only when these agree.

          Here the left limit at 2 is 3 and the right limit is 1, so there is no two-sided limit, although $f(2) = 1$.
        figures:
          - alt: A line rises to an open circle at (2, 3). A second line starts from a filled dot at (2, 1).
            plot: |
              x 0..4 "x" step=1
              y 0..4 "y" step=1
              axes height=120
              line 0,1 2,3 blue
              line 2,1 4,2 blue
              point 2,3 open blue
              point 2,1 blue
      - title: Combine limits, or simplify first
        text: |
          When two limits exist, you may add, multiply or divide them, unless that divides by 0. If a function jumps, apply these laws to each side separately.

          The form $0/0$ is not an answer. It tells you to find a common factor, by factoring, combining fractions or multiplying by a conjugate. For $x \ne 9$,
          $$\frac{\sqrt{x} - 3}{x - 9} = \frac{1}{\sqrt{x} + 3}$$
          so the limit at 9 is $1/6$.
      - title: The squeeze theorem
        text: |
          If $f$ is trapped between two functions that approach the **same** number, then $f$ approaches that number too. Bounds with different limits settle nothing.

          Squeezing proves that, in radians,
          $$\lim_{u \to 0} \frac{\sin u}{u} = 1$$
          To use this, make the denominator match the angle. As $x \to 0$,
          $$\frac{\sin(7x)}{x} = 7 \cdot \frac{\sin(7x)}{7x} \to 7$$
    problems:
      - id: table-from-one-side
        title: A one-sided limit from a table
        skill: 1
        variants:
          - {a: 3, L: 5, R: 8, V: 6}
          - {a: 2, L: 7, R: 1, V: 4}
          - {a: 5, L: 2, R: 6, V: 9}
        prompt: |
          The table gives values of a function $f$.

          | $x$ | $f(x)$ |
          |---|---|
          | @{fix(a - 0.01, 2)} | @{fix(L - 0.02, 2)} |
          | @{fix(a - 0.001, 3)} | @{fix(L - 0.002, 3)} |
          | @{a} | @{V} |
          | @{fix(a + 0.001, 3)} | @{fix(R + 0.003, 3)} |
          | @{fix(a + 0.01, 2)} | @{fix(R + 0.03, 2)} |

          Which whole number does it suggest for this limit?
          $$\lim_{h \to 0^+} f(@{a} - h)$$
        number:
          answer: L
          slips:
            - value: R
              why: That reads the plus sign as an approach to @{a} from the right. It is $h$ that is positive, so $@{a} - h$ is less than @{a}.
            - value: V
              why: That is $f(@{a})$. In the limit, $h$ gets close to 0 without ever equaling it.
        verify: 'f(t) = t < a ? L + 2*(t - a) : R + 3*(t - a); near(answer, limit(g(h) = f(a - h), 0, "right"))'
        steps:
          - title: Work out which inputs the function receives
            text: |
              Here $h$ is small and positive. With $h = 0.01$ the input is @{fix(a - 0.01, 2)}, and with $h = 0.001$ it is @{fix(a - 0.001, 3)}.
          - title: Rewrite it as a limit in x
            text: |
              Those inputs climb toward @{a} from below, so we need
              $$\lim_{x \to @{a}^-} f(x)$$
          - title: Follow the outputs on that side
            text: |
              They run @{fix(L - 0.02, 2)}, then @{fix(L - 0.002, 3)}, which suggests @{L}. The rows at and beyond $x = @{a}$ have no bearing on this limit.
        takeaway: The side of a limit is set by the input that the function actually receives.
      - id: limit-laws-backward
        title: Recovering a limit from a combination
        skill: 2
        variants:
          - {a: 2, L: 4, V: 8, k: 3, M: 30}
          - {a: 3, L: -2, V: 5, k: 2, M: 16}
          - {a: 4, L: 5, V: 2, k: 5, M: 10}
        let:
          P: M - k * a
        prompt: |
          A function has $f(@{a}) = @{V}$ and $\lim_{x \to @{a}} f(x) = @{L}$. Also,
          $$\lim_{x \to @{a}} \left(f(x)g(x) + @{k}x\right) = @{M}$$
          Find $\lim_{x \to @{a}} g(x)$.
        number:
          answer: P / L
          slips:
            - value: P / V
              why: That divides by the value $f(@{a})$. The limit laws use the limit of $f$, which is different here.
            - value: (M - k) / L
              why: That takes the limit of $@{k}x$ to be @{k}. As $x \to @{a}$, it approaches @{k * a}.
        verify: near(limit(h(t) = (L + t - a)*answer + k*t, a), M)
        steps:
          - title: Remove the term whose limit you know
            text: |
              The term $@{k}x$ approaches @{k * a}, and limits subtract.
              $$\lim_{x \to @{a}} f(x)g(x) = @{M} - @{k * a} = @{P}$$
          - title: Decide which fact about f matters
            text: |
              A limit uses only inputs near @{a}, where $f(x)$ is close to $@{L}$. The single value $f(@{a}) = @{V}$ is irrelevant.
          - title: Divide the product by f
            text: |
              The limit of $f$ is not 0, so the quotient law applies to $g = fg/f$.
              $$\lim_{x \to @{a}} g(x) = \frac{@{P}}{@{L}} = @{P / L}$$
        takeaway: The limit laws combine limits, never the values that the functions take at the point.
      - id: stacked-fraction
        title: A limit with fractions inside a fraction
        skill: 2
        variants:
          - {a: 2}
          - {a: 3}
          - {a: 5}
        prompt: |
          What is the value of this limit?
          $$\lim_{x \to @{a}} \frac{\dfrac{1}{x} - \dfrac{1}{@{a}}}{x^2 - @{a^2}}$$
        choice:
          show: $@{frac(it)}$
          right: {value: -1 / (2 * a^3)}
          wrong:
            - value: 1 / (2 * a^3)
              why: That cancels $@{a} - x$ against $x - @{a}$ as if they were equal. Their quotient is $-1$.
            - value: -1 / a^2
              why: That loses the factor $x + @{a}$, which stays in the denominator after canceling.
            - value: '0'
              why: That looks only at the numerator. The denominator approaches 0 too, so the quotient must be simplified.
        verify: near(answer, limit(f(t) = (1/t - 1/a)/(t^2 - a^2), a))
        steps:
          - title: Combine the two small fractions
            text: |
              Substituting gives $0/0$, so a common factor is hiding. A common denominator exposes it.
              $$\frac{1}{x} - \frac{1}{@{a}} = \frac{@{a} - x}{@{a}x} = \frac{-(x - @{a})}{@{a}x}$$
          - title: Factor the denominator and cancel
            text: |
              The denominator is $(x - @{a})(x + @{a})$. For $x \ne @{a}$ the factor $x - @{a}$ cancels and leaves
              $$\frac{-1}{@{a}x(x + @{a})}$$
          - title: Substitute into what remains
            text: |
              This expression is continuous at @{a}, so its limit is its value.
              $$\frac{-1}{@{a} \cdot @{a} \cdot @{2 * a}} = @{frac(-1, 2 * a^3)}$$
        takeaway: Combine stacked fractions to expose the factor that cancels, and watch for a reversed subtraction.
      - id: which-bound-squeezes
        title: Choosing bounds that squeeze
        skill: 2
        prompt: |
          For all $x \ne 0$, a function $f$ satisfies
          $$3 - |g(x)| \le f(x) \le 3 + |g(x)|$$
          For which choice of $g$ must $\lim_{x \to 0} f(x) = 3$?
        choice:
          right: $g(x) = x\cos(1/x)$
          wrong:
            - text: $g(x) = x + \cos(1/x)$
              why: Adding a small $x$ does not damp the cosine. It keeps swinging between $-1$ and 1, so the bounds never stay close.
            - text: $g(x) = (\sin x)/x$
              why: The numerator approaches 0, but the quotient approaches 1. The bounds then approach 2 and 4.
            - text: $g(x) = x/|x|$
              why: This $g$ is bounded, but that is not enough. Since $|g(x)| = 1$, the function $f$ may be anywhere from 2 to 4.
        steps:
          - title: Say what the two bounds must do
            text: |
              The squeeze theorem needs both bounds to approach 3. That happens exactly when $|g(x)| \to 0$.
          - title: Look for a vanishing factor times a bounded one
            text: |
              A cosine never exceeds 1 in size, however wild its angle.
              $$0 \le |x\cos(1/x)| \le |x|$$
              Since $|x| \to 0$, this $g$ approaches 0 and the bounds close on 3.
          - title: See how wide the other gaps stay
            text: |
              The size of $(\sin x)/x$ approaches 1, and the size of $x/|x|$ is always 1. The size of $x + \cos(1/x)$ keeps returning to about 1. Each leaves $f$ room to stay away from 3.
        takeaway: A squeeze needs the gap between the bounds to shrink to zero, not just to stay bounded.
      - id: cosine-conjugate
        title: A trigonometric limit at zero
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2}
          - {a: 4, b: 3}
          - {a: 5, b: 4}
        prompt: |
          Evaluate the limit.
          $$\lim_{x \to 0} \frac{1 - \cos(@{a}x)}{x\sin(@{b}x)}$$
        choice:
          show: $@{frac(it)}$
          right: {value: a^2 / (2 * b)}
          wrong:
            - value: a^2 / b
              why: That drops the conjugate $1 + \cos(@{a}x)$ from the denominator. It approaches 2, not 1.
            - value: a / (2 * b)
              why: That takes only one factor of @{a} from $\sin^2(@{a}x)$. Each of the two sines supplies one.
            - value: '0'
              why: That uses $(1 - \cos(@{a}x))/x \to 0$ and ignores $\sin(@{b}x)$ in the denominator, which approaches 0 as well.
        verify: near(answer, (1 - cos(a*1e-4))/(1e-4*sin(b*1e-4)), 1e-4)
        steps:
          - title: Multiply by the conjugate of the numerator
            text: |
              The form is $0/0$. Multiplying top and bottom by $1 + \cos(@{a}x)$ makes the top $1 - \cos^2(@{a}x)$, which is a sine squared.
              $$\frac{\sin^2(@{a}x)}{x\sin(@{b}x)\,(1 + \cos(@{a}x))}$$
          - title: Pair each sine with an x
            text: |
              Dividing top and bottom by $x^2$ puts an $x$ under each of the three sines. Because $(\sin u)/u \to 1$,
              $$\frac{\sin(@{a}x)}{x} \to @{a}, \quad \frac{\sin(@{b}x)}{x} \to @{b}$$
          - title: Put the limits together
            text: |
              The conjugate approaches $1 + \cos 0 = 2$, so the limit is
              $$\frac{@{a} \cdot @{a}}{@{b} \cdot 2} = @{frac(a^2, 2 * b)}$$
        takeaway: A conjugate turns one minus a cosine into a sine squared, whose limit you know how to handle.
      - id: product-of-two-jumps
        title: The limit of a product from two graphs
        skill: 1
        kind: chain
        variants:
          - {fl: -2, fr: 3, gl: -3, gr: 2}
          - {fl: 3, fr: -1, gl: -1, gr: 3}
          - {fl: 1, fr: -2, gl: 2, gr: -1}
        prompt: |
          The graphs of $f$ and $g$ are shown. What is $\lim_{x \to 2} f(x)g(x)$?
        figures:
          - alt: The graph of f runs from (0, 0) to an open circle at (2, @{fl}), then from a filled dot at (2, @{fr}) to (4, 1).
            plot: |
              x 0..4 "x" step=1
              y -4..4 "f(x)" step=1
              axes height=150
              line 0,0 2,@{fl} blue
              line 2,@{fr} 4,1 blue
              point 2,@{fl} open blue
              point 2,@{fr} blue
          - alt: The graph of g runs from (0, 1) to a filled dot at (2, @{gl}), then from an open circle at (2, @{gr}) to (4, 0).
            plot: |
              x 0..4 "x" step=1
              y -4..4 "g(x)" step=1
              axes height=150
              line 0,1 2,@{gl} orange
              line 2,@{gr} 4,0 orange
              point 2,@{gl} orange
              point 2,@{gr} open orange
        choice:
          show: $@{it}$
          right: {value: fl * gl}
          wrong:
            - value: fr * gl
              why: That multiplies the filled dots, which gives $f(2)g(2)$. A limit ignores the values at the point.
            - value: fl * gr
              why: That multiplies the open circles, pairing $f$ from the left with $g$ from the right. Both must come from the same side.
            - value: Infinity
              text: It does not exist
              why: Neither factor has a limit at 2, but that does not rule one out for the product. Its two one-sided limits agree.
        verify: 'h(t) = t < 2 ? (fl*t/2)*(1 + (gl - 1)*t/2) : (fr + (1 - fr)*(t - 2)/2)*gr*(4 - t)/2; abs(answer - limit(h, 2)) < 1e-5'
        steps:
          - title: Check whether the product law applies directly
            text: |
              Both graphs jump at 2, so neither has a two-sided limit there. The one-sided limits do exist, so we can use the law on each side.
          - title: Multiply the limits from the left
            text: |
              Just left of 2, $f$ is near $@{fl}$ and $g$ is near $@{gl}$.
              $$(@{fl})(@{gl}) = @{fl * gl}$$
          - title: Multiply the limits from the right
            text: |
              Just right of 2, $f$ is near $@{fr}$ and $g$ is near $@{gr}$.
              $$(@{fr})(@{gr}) = @{fr * gr}$$
          - title: Compare the two sides
            text: |
              The jumps offset each other. The product approaches $@{fl * gl}$ from both sides, so that is its limit.
        takeaway: Two functions without limits can have a product with a limit, so test each side before deciding.
  - id: continuity
    title: Continuity and Its Failures
    cards:
      - title: Three things must agree
        text: |
          A function is **continuous** at $a$ when its limit from the left, its limit from the right and its value $f(a)$ all exist and are the same number.

          Polynomial, rational, root, exponential, logarithmic and trigonometric functions are continuous throughout their domains. So look for trouble only where a formula is undefined, or where a piecewise function switches from one formula to another.
      - title: Three kinds of break
        text: |
          A discontinuity is **removable** if the limit exists but the value is missing or different. It is a **jump** if the one-sided limits are finite but unequal. It is **infinite** if the function grows without bound there.

          For a rational function, cancel before you decide.
          $$\frac{x - 1}{x(x - 1)} = \frac{1}{x} \quad (x \ne 1)$$
          No factor $x - 1$ is left below, so the break at 1 is removable. The factor $x$ remains, so the break at 0 is infinite.
      - title: Making the pieces meet
        text: |
          To find a constant that gives continuity, take the limit of each piece at the join and set the results equal. If a piece gives $0/0$, simplify it first.

          Suppose that $f(x) = (x^2 - 1)/(x - 1)$ for $x < 1$, and $f(x) = kx - 5$ for $x \ge 1$. The left piece simplifies to $x + 1$ and approaches 2. So $k - 5 = 2$, and $k = 7$.
    problems:
      - id: four-behaviors
        title: Four functions at one point
        skill: 3
        variants:
          - {a: 3}
          - {a: 4}
        prompt: |
          Match each expression to its behavior at $x = @{a}$.
        match:
          - left: $\dfrac{x^2 - @{a}x}{x - @{a}}$
            right: Removable break
            why: It equals $x$ wherever it is defined, so it has the limit @{a} but no value.
          - left: $\dfrac{|x - @{a}|}{x - @{a}}$
            right: Jump
            why: It equals $-1$ to the left of @{a} and 1 to the right.
          - left: $\dfrac{x + @{a}}{x^2 - @{a^2}}$
            right: Infinite break
            why: The factor that cancels is $x + @{a}$, so $x - @{a}$ stays in the denominator.
          - left: $\dfrac{|x - @{a}|}{x + @{a}}$
            right: Continuous
            why: Its denominator is not 0 at @{a}, and its limit and value are both 0.
        steps:
          - title: Substitute into each denominator
            text: |
              Only $x + @{a}$ is nonzero at @{a}. That quotient is continuous there, even though the absolute value gives its graph a corner.
          - title: Cancel in the two rational functions
            text: |
              What is left in the denominator decides the type.
              $$\frac{x(x - @{a})}{x - @{a}} = x$$
              $$\frac{x + @{a}}{(x + @{a})(x - @{a})} = \frac{1}{x - @{a}}$$
              The result $x$ has a finite limit at @{a}, while $1/(x - @{a})$ is unbounded.
          - title: Split the absolute value by side
            text: |
              Left of @{a}, $|x - @{a}| = -(x - @{a})$, so dividing by $x - @{a}$ gives $-1$. On the right it gives 1. Finite but unequal limits make a jump.
        takeaway: A zero denominator signals a break, and the one-sided limits tell you which kind.
      - id: breaks-on-a-graph
        title: Finding a break from its limits
        skill: 3
        variants:
          - {ask: 'have a finite two-sided limit but fail to be continuous', key: hole}
          - {ask: 'have finite limits from both sides but no two-sided limit', key: jump}
        prompt: |
          The graph of $f$ is shown. At which value of $x$ does $f$ @{ask}?
        figures:
          - alt: The graph has a corner at (1, 3). It passes through an open circle at (3, 1), with a dot at (3, 4). It reaches an open circle at (5, 3), restarts from a dot at (5, 1), and rises without bound on both sides of x = 7.
            plot: |
              x 0..9 "x" step=1
              y 0..6 "y" step=1
              line 0,1 1,3 3,1 5,3 blue
              fn 2/abs(x - 7) on=5..9 blue
              vline 7 gray
              point 3,1 open blue
              point 3,4 blue
              point 5,3 open blue
              point 5,1 blue
        choice:
          pick: key
          options:
            - id: corner
              text: $x = 1$
              why: A corner is not a break. The limit from each side and the value are all 3.
            - id: hole
              text: $x = 3$
              why: The stray dot does not spoil the limit. Both sides approach 1, so the two-sided limit exists.
            - id: jump
              text: $x = 5$
              why: Each side has a limit, but they are 3 and 1, so there is no two-sided limit.
            - id: pole
              text: $x = 7$
              why: The two sides behave alike, but they grow without bound, so neither has a finite limit.
        steps:
          - title: Trace the graph toward each point from both sides
            text: |
              Limits come from the curve, and values come from the filled dots.

              | $x$ | Left | Right | Value |
              |---|---|---|---|
              | 1 | 3 | 3 | 3 |
              | 3 | 1 | 1 | 4 |
              | 5 | 3 | 1 | 1 |
              | 7 | $\infty$ | $\infty$ | none |
          - title: Turn the description into a pattern
            text: |
              We need @{key == "hole" ? "equal, finite one-sided limits that differ from the value. That is a removable discontinuity" : "one-sided limits that are finite but unequal. That is a jump discontinuity"}, and only the row $x = @{key == "hole" ? 3 : 5}$ fits.
        takeaway: Compare the left limit, the right limit and the value to classify any break.
      - id: fill-a-hole-with-roots
        title: The value that fills a hole
        skill: 4
        kind: chain
        variants:
          - {a: 3, c: 16, r: 5}
          - {a: 3, c: 7, r: 4}
          - {a: 4, c: 9, r: 5}
        prompt: |
          A function has $f(@{a}) = k$, and for $x \ne @{a}$,
          $$f(x) = \frac{\sqrt{x^2 + @{c}} - @{r}}{x - @{a}}$$
          What value of $k$, as a decimal, makes $f$ continuous at $x = @{a}$?
        number:
          answer: a / r
          slips:
            - value: 1 / (2 * r)
              why: That cancels all of $x^2 - @{a^2}$ against $x - @{a}$. The factor $x + @{a}$ remains on top.
            - value: 2 * a
              why: That multiplies only the numerator by the conjugate. The denominator gains it too.
        verify: near(answer, limit(f(t) = (sqrt(t^2 + c) - r)/(t - a), a))
        steps:
          - title: Say what continuity asks of k
            text: |
              The value must equal the limit at @{a}. Substitution gives $0/0$, since $\sqrt{@{r^2}} = @{r}$, so the formula needs rewriting.
          - title: Clear the root with its conjugate
            text: |
              Multiply top and bottom by $\sqrt{x^2 + @{c}} + @{r}$. The top becomes
              $$x^2 + @{c} - @{r^2} = (x - @{a})(x + @{a})$$
              Canceling $x - @{a}$ leaves
              $$f(x) = \frac{x + @{a}}{\sqrt{x^2 + @{c}} + @{r}}$$
          - title: Take the limit
            text: |
              The denominator no longer vanishes, so substitute $x = @{a}$.
              $$k = \frac{@{a} + @{a}}{@{r} + @{r}} = @{a / r}$$
        takeaway: The only value that repairs a removable discontinuity is the limit there.
      - id: every-constant-that-joins
        title: Every constant that joins two pieces
        skill: 4
        variants:
          - {a: 2, p: -6, r: 6, s: -2}
          - {a: 3, p: -12, r: 12, s: -3}
          - {a: -1, p: 12, r: 4, s: -3}
        prompt: |
          What are all values of the constant $k$ for which $f$ is continuous at $x = @{a}$?
          $$f(x) = \begin{cases} k^2 @{term(p, "x")}, & x \le @{a} \\ kx^2, & x > @{a} \end{cases}$$
        choice:
          right:
            value: '[s, r]'
            text: $@{s}$ and $@{r}$
          wrong:
            - value: '[-r, -s]'
              text: $@{-r}$ and $@{-s}$
              why: Those are the numbers inside the factors. A factor $k - @{r}$ vanishes at $k = @{r}$, so the signs are reversed.
            - value: '[r]'
              text: $@{r}$ only
              why: That discards the negative root, but nothing requires $k$ to be positive.
            - value: '[p / (2 * a)]'
              text: $@{frac(p, 2 * a)}$ only
              why: That makes the slopes of the two pieces equal at the join. Continuity is about their heights.
        verify: 'gap(k) = abs(k^2 + p*a - k*a^2); sum(map(answer, gap)) == 0 and count(answer) == countOf(z(k) = gap(k) == 0, -50, 50)'
        steps:
          - title: Find the height of each piece at the join
            text: |
              Both pieces are polynomials in $x$, so substitute $x = @{a}$. The left limit and the value are $k^2 @{signed(p * a)}$. The right limit is $@{coef(a^2, "k")}$.
          - title: Set the heights equal
            text: |
              The constant appears squared, so this is a quadratic equation in $k$.
              $$@{poly([1, -a^2, p * a], "k")} = 0$$
              $$@{factor(r, "k")}@{factor(s, "k")} = 0$$
          - title: Test both roots
            text: |
              With $k = @{r}$, both pieces reach $@{r * a^2}$. With $k = @{s}$, both reach $@{s * a^2}$. Each choice closes the gap.
        takeaway: A continuity condition is an equation in the constant, and it can have more than one solution.
      - id: repeated-factor
        title: Classifying the breaks of a rational function
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: -2}
          - {a: -1, b: 4}
          - {a: 2, b: 5}
        prompt: |
          Which describes the discontinuities of this function?
          $$f(x) = \frac{@{poly([1, -a - b, a * b])}}{@{factor(b)}(@{poly([1, -2 * a, a^2])})}$$
        choice:
          right:
            value: '[0, 1]'
            text: Infinite at $@{a}$, removable at $@{b}$
          wrong:
            - value: '[1, 1]'
              text: Removable at both $@{a}$ and $@{b}$
              why: Both points give $0/0$, but that does not make both removable. One factor $@{factor(a)}$ survives in the denominator.
            - value: '[0, 0]'
              text: Infinite at both $@{a}$ and $@{b}$
              why: That treats every zero of the denominator as an asymptote. The factor $@{factor(b)}$ cancels completely.
            - value: '[2, 1]'
              text: A jump at $@{a}$, and removable at $@{b}$
              why: The two sides of $@{a}$ do differ, but a jump needs finite one-sided limits. These are unbounded.
        verify: 'f(t) = (t^2 - (a + b)*t + a*b)/((t - b)*(t^2 - 2*a*t + a^2)); type(c) = abs(f(c + 1e-4)) > 1000 ? 0 : (abs(f(c + 1e-4) - f(c - 1e-4)) < 0.01 ? 1 : 2); answer == [type(a), type(b)]'
        steps:
          - title: Factor the top and bottom completely
            text: |
              The number of copies of each factor matters, and the quadratic below is a perfect square.
              $$f(x) = \frac{@{factor(a)}@{factor(b)}}{@{factor(b)}@{factor(a)}^2}$$
          - title: Cancel what they share
            text: |
              Away from $@{a}$ and $@{b}$, canceling changes nothing.
              $$f(x) = \frac{1}{x @{signed(-a)}}$$
          - title: Take the limit at each excluded point
            text: |
              At $@{b}$ the limit is the finite number $@{frac(1, b - a)}$, so that break is removable. At $@{a}$ the denominator still approaches 0 while the top stays at 1, so that break is infinite.
        takeaway: A break is removable only if its factor cancels out of the denominator entirely.
      - id: two-indeterminate-pieces
        title: Joining a sine piece to an exponential piece
        skill: 4
        kind: chain
        variants:
          - {m: 2, p: 3}
          - {m: 3, p: 2}
          - {m: 4, p: 5}
        prompt: |
          A function $f$ is continuous at $x = 0$, and $k$ is a constant. For $x < 0$,
          $$f(x) = \frac{\sin(kx)}{@{m}x}$$
          and for $x > 0$,
          $$f(x) = \frac{e^{2x} + @{p}e^x - @{p + 1}}{e^x - 1}$$
          What is the value of $k$?
        choice:
          show: $@{frac(it)}$
          right: {value: m * (p + 2)}
          wrong:
            - value: p + 2
              why: That is $f(0)$. The left piece approaches $k/@{m}$, so $k$ is @{m} times as large.
            - value: m * (p + 1)
              why: That takes $e^0$ to be 0 in $e^x + @{p + 1}$. In fact $e^0 = 1$.
            - value: (p + 2) / m
              why: That takes the left limit to be $@{m}k$. The @{m} is in the denominator, so the limit is $k/@{m}$.
        verify: near(sin(-answer*1e-6)/(-m*1e-6), (exp(2e-6) + p*exp(1e-6) - p - 1)/(exp(1e-6) - 1), 1e-4)
        steps:
          - title: Factor the right piece as a quadratic
            text: |
              It gives $0/0$ at 0. With $u = e^x$, its numerator is
              $$u^2 + @{p}u - @{p + 1} = (u - 1)(u + @{p + 1})$$
              So $f(x) = e^x + @{p + 1}$ for $x > 0$, and the right limit is @{p + 2}.
          - title: Match the sine's angle in the left piece
            text: |
              A sine divided by its own angle approaches 1.
              $$\frac{\sin(kx)}{@{m}x} = \frac{k}{@{m}} \cdot \frac{\sin(kx)}{kx} \to \frac{k}{@{m}}$$
          - title: Equate the one-sided limits
            text: |
              Continuity makes both equal to $f(0)$, so $k/@{m} = @{p + 2}$.
              $$k = @{m} \cdot @{p + 2} = @{m * (p + 2)}$$
        takeaway: When neither piece can be evaluated at the join, find each one-sided limit by its own method and equate them.
  - id: asymptotes-and-ivt
    title: Asymptotes and Intermediate Values
    cards:
      - title: Asymptotes are limits
        text: |
          The line $x = a$ is a **vertical asymptote** if $f(x)$ grows without bound as $x$ nears $a$. In a quotient, look for a denominator that approaches 0 while the numerator does not.

          The line $y = L$ is a **horizontal asymptote** if $f(x) \to L$ as $x \to \infty$ or as $x \to -\infty$. The two ends can give different lines, so always check both.
      - title: Divide by the dominant term
        text: |
          Far out, the fastest-growing term decides. Divide the top and bottom by it, and the rest fade. As $x \to \infty$,
          $$\frac{6x^2 + x}{3x^2 - 5} = \frac{6 + 1/x}{3 - 5/x^2} \to 2$$
          To the right, $e^x$ outgrows every power of $x$. To the left, $e^x \to 0$ and the powers take over.

          A difference of two huge terms can approach anything. If it holds a square root, use the conjugate to turn it into a quotient.
      - title: The Intermediate Value Theorem
        text: |
          If $f$ is **continuous** on $[a, b]$, it takes every value between $f(a)$ and $f(b)$ at least once there. The theorem does not say where or how often, and it does not keep $f$ between those values.

          Sums, differences and products of continuous functions are continuous, so you can build the function that you need. To show that $2^x = 3x$ has a solution, let $h(x) = 2^x - 3x$. Then $h(0) = 1$ and $h(1) = -1$, so $h$ is 0 somewhere between.
    problems:
      - id: factored-at-infinity
        title: End behavior of a factored quotient
        skill: 5
        variants:
          - {p: 3, q: 6, r: 2}
          - {p: 4, q: 5, r: 5}
          - {p: 2, q: 6, r: 4}
        prompt: |
          Give this limit as a decimal.
          $$\lim_{x \to \infty} \frac{(@{p}x + 1)(7 - @{q}x)}{(@{r}x - 3)^2}$$
        number:
          answer: -p * q / r^2
          slips:
            - value: -p * q / r
              why: That squares the $x$ in the denominator but not its coefficient. The leading term is $@{r^2}x^2$.
            - value: 7 * p / r^2
              why: That takes 7 as the leading coefficient of $7 - @{q}x$. The leading term is the one with $x$, wherever it is written.
        verify: near(answer, limit(f(t) = (p*t + 1)*(7 - q*t)/(r*t - 3)^2, Infinity), 1e-4)
        steps:
          - title: Compare the degrees without expanding
            text: |
              The top and bottom are each a product of two linear factors, so both have degree 2.
          - title: Divide every factor by x
            text: |
              That divides the top and bottom by $x^2$, which keeps the value.
              $$\frac{(@{p} + 1/x)(7/x - @{q})}{(@{r} - 3/x)^2}$$
          - title: Let the small terms vanish
            text: |
              Each constant over $x$ approaches 0, leaving the leading coefficients.
              $$\frac{(@{p})(-@{q})}{@{r}^2} = @{-p * q / r^2}$$
        takeaway: With equal degrees, the limit at infinity is the ratio of the leading coefficients, signs and powers included.
      - id: constants-from-asymptotes
        title: Constants from a graph's asymptotes
        skill: 5
        kind: chain
        variants:
          - {H: 2, v: 3}
          - {H: 4, v: 3}
          - {H: -2, v: 2}
        prompt: |
          The figure shows the graph of $f$ and its three asymptotes, where $a$ and $b$ are constants and
          $$f(x) = \frac{ax^2}{2x^2 + b}$$
          What is $a + b$?
        figures:
          - alt: A graph with dashed vertical asymptotes at x = -@{v} and x = @{v}, and a dashed horizontal asymptote at y = @{H}.
            plot: |
              x -7..7 "x" ticks=-6,-@{v},@{v},6
              y -8..10 "y" step=2
              axes height=190
              fn @{H}*x^2/(x^2 - @{v^2}) blue
              vline @{v} orange
              vline -@{v} orange
              hline @{H} orange
        choice:
          show: $@{it}$
          right: {value: 2 * H - 2 * v^2}
          wrong:
            - value: 2 * H + 2 * v^2
              why: That makes $b$ positive. Then the denominator would never be 0, and there would be no vertical asymptote.
            - value: H - v^2
              why: That ignores the coefficient 2 in the denominator, which doubles both constants.
            - value: 2 * H - 2 * v
              why: That puts @{v} in place of $x^2$. At the asymptotes, $x^2 = @{v^2}$.
        verify: 'B = root(d(b) = 2*v^2 + b, -100, 100); near(limit(f(t) = (answer - B)*t^2/(2*t^2 + B), Infinity), H, 1e-4)'
        steps:
          - title: Link the horizontal asymptote to the leading terms
            text: |
              For large $x$, the constant $b$ hardly matters and $f(x) \to a/2$. The graph levels off at $y = @{H}$, so $a = @{2 * H}$.
          - title: Link the vertical asymptotes to the denominator
            text: |
              The graph is unbounded at $x = \pm @{v}$, so the denominator is 0 there.
              $$2(@{v})^2 + b = 0, \quad b = @{-2 * v^2}$$
          - title: Add the two constants
            text: |
              The numerator is not 0 at $\pm @{v}$, so these constants do give asymptotes and not holes.
              $$a + b = @{2 * H} - @{2 * v^2} = @{2 * H - 2 * v^2}$$
        takeaway: Horizontal asymptotes reveal the leading coefficients, and vertical ones reveal the zeros of the denominator.
      - id: product-reaches-a-level
        title: Where a product must reach a value
        skill: 6
        variants:
          - {F: [2, 5, 7, 3, 14], G: [3, 2, 1, 5, 1], N: 12, key: third}
          - {F: [1, 4, 12, 5, 3], G: [6, 3, 2, 3, 7], N: 10, key: first}
          - {F: [9, 20, 6, 5, 2], G: [2, 1, 4, 6, 7], N: 16, key: fourth}
        let:
          P: F .* G
          j: 'key == "first" ? 0 : (key == "third" ? 2 : 3)'
        prompt: |
          The functions $f$ and $g$ are continuous.

          | $x$ | $f(x)$ | $g(x)$ |
          |---|---|---|
          | 0 | @{F[1]} | @{G[1]} |
          | 1 | @{F[2]} | @{G[2]} |
          | 2 | @{F[3]} | @{G[3]} |
          | 3 | @{F[4]} | @{G[4]} |
          | 4 | @{F[5]} | @{G[5]} |

          Which interval must contain a solution of $f(x)g(x) = @{N}$?
        choice:
          pick: key
          options:
            - id: first
              text: $(0, 1)$
              why: Changes in one factor prove nothing. The product goes from @{P[1]} to @{P[2]}, which need not cross @{N}.
            - id: second
              text: $(1, 2)$
              why: The theorem must be applied to the product, not to $f$ or $g$. Its end values, @{P[2]} and @{P[3]}, are on the same side of @{N}.
            - id: third
              text: $(2, 3)$
              why: A solution is possible here, but not forced. The product can get from @{P[3]} to @{P[4]} without touching @{N}.
            - id: fourth
              text: $(3, 4)$
              why: The factors move in opposite directions and partly offset each other. The products @{P[4]} and @{P[5]} do not straddle @{N}.
        verify: 'n = answer == "first" ? 1 : (answer == "second" ? 2 : (answer == "third" ? 3 : 4)); (F[n]*G[n] - N)*(F[n + 1]*G[n + 1] - N) < 0'
        steps:
          - title: Name one continuous function to study
            text: |
              Let $h(x) = f(x)g(x)$. A product of continuous functions is continuous, so the Intermediate Value Theorem applies to $h$.
          - title: Find its value in each row
            text: |
              Multiplying across the table, $h$ takes the values @{P} at $x = 0, 1, 2, 3, 4$.
          - title: Look for neighbors on opposite sides of the target
            text: |
              Only $h(@{j}) = @{P[j + 1]}$ and $h(@{j + 1}) = @{P[j + 2]}$ have @{N} between them. A continuous function cannot skip it, so there is a solution in $(@{j}, @{j + 1})$.
        takeaway: Apply the Intermediate Value Theorem to the whole expression in the equation, not to its parts.
      - id: root-minus-a-line
        title: A difference of two growing terms
        skill: 5
        kind: chain
        variants:
          - {k: 2, b: 6}
          - {k: 3, b: 4}
          - {k: 4, b: 10}
        prompt: |
          The graph of this function has a horizontal asymptote as $x \to \infty$. What is it?
          $$f(x) = \sqrt{@{k^2}x^2 + @{b}x} - @{k}x$$
        choice:
          show: $y = @{frac(it)}$
          right: {value: b / (2 * k)}
          wrong:
            - value: '0'
              why: That drops $@{b}x$ under the root. The leading terms cancel in this difference, so the smaller term decides the limit.
            - value: b / k
              why: That counts only one term of the conjugate. The root and $@{k}x$ each contribute @{k} to the denominator.
            - value: b / (k^2 + k)
              why: That takes @{k^2} out of the square root unchanged. It comes out as @{k}.
        verify: near(answer, sqrt(k^2*1e12 + b*1e6) - k*1e6, 1e-4)
        steps:
          - title: Turn the difference into a quotient
            text: |
              Both terms grow without bound, so their limits cannot be subtracted. Multiply and divide by the conjugate. On top, the terms $@{k^2}x^2$ cancel.
              $$f(x) = \frac{@{b}x}{\sqrt{@{k^2}x^2 + @{b}x} + @{k}x}$$
          - title: Divide the top and bottom by x
            text: |
              Since $x$ is positive, it goes under the root as $x^2$.
              $$f(x) = \frac{@{b}}{\sqrt{@{k^2} + @{b}/x} + @{k}}$$
          - title: Let x grow
            text: |
              The term $@{b}/x$ fades, and the height of the asymptote is
              $$\frac{@{b}}{\sqrt{@{k^2}} + @{k}} = @{frac(b, 2 * k)}$$
        takeaway: When leading terms cancel in a difference, use the conjugate before discarding anything.
      - id: what-continuity-forces
        title: What two end values guarantee
        skill: 6
        kind: chain
        variants:
          - {a: -2, b: 6, A: 7, B: -1}
          - {a: 1, b: 5, A: -3, B: 9}
        prompt: |
          A function $f$ is continuous on $[@{a}, @{b}]$, with $f(@{a}) = @{A}$ and $f(@{b}) = @{B}$. Which statement about $f$ on this interval must be true?
        choice:
          right: $f(c) = c$ for at least one $c$
          wrong:
            - text: $f(c) = 0$ for exactly one $c$
              why: The sign change guarantees at least one zero, but the graph may cross the axis several times.
            - text: $@{min(A, B)} \le f(c) \le @{max(A, B)}$ for every $c$
              why: The function must take every value between its end values, but it is free to go beyond them as well.
            - text: $f(c) = @{(A + B) / 2}$ at $c = @{(a + b) / 2}$
              why: That assumes a straight line. The value @{(A + B) / 2} is reached somewhere, but not necessarily at the midpoint.
        steps:
          - title: Separate what continuity promises from what it allows
            text: |
              The Intermediate Value Theorem promises that certain values occur. It never says where, how many times, or that no others occur. So test the claim that says only "at least one".
          - title: Rewrite the equation as a zero
            text: |
              The equation $f(c) = c$ has a moving target, so let $h(x) = f(x) - x$. As a difference of continuous functions, $h$ is continuous.
          - title: Check the signs at the ends
            text: |
              A sign change is all that the theorem needs.
              $$h(@{a}) = @{A} - @{par(a)} = @{A - a}$$
              $$h(@{b}) = @{B} - @{b} = @{B - b}$$
              So $h(c) = 0$, which means $f(c) = c$, for some $c$ between.
        takeaway: To show that two continuous graphs meet, show that their difference changes sign.
      - id: exponential-against-linear
        title: Asymptotes when an exponential meets a power
        skill: 5
        kind: chain
        variants:
          - {p: 6, q: 10, r: 2, s: -5}
          - {p: 8, q: -9, r: 4, s: 3}
          - {p: 12, q: 2, r: 3, s: -2}
        prompt: |
          What are all the horizontal asymptotes of this graph?
          $$y = \frac{@{p}e^x @{term(q, "x")}}{@{r}e^x @{term(s, "x")}}$$
        choice:
          right:
            value: '[p / r, q / s]'
            text: $y = @{p / r}$ and $y = @{q / s}$
          wrong:
            - value: '[p / r, p / r]'
              text: $y = @{p / r}$ only
              why: That lets the exponential dominate at both ends. As $x \to -\infty$, it fades to 0 and the $x$ terms take over.
            - value: '[p / r, 0]'
              text: $y = @{p / r}$ and $y = 0$
              why: The exponentials approach 0 on the left, but the quotient does not, because the $x$ terms remain.
            - value: '[q / s, q / s]'
              text: $y = @{q / s}$ only
              why: That compares the $x$ terms at both ends, as for a rational function. On the right, $e^x$ outgrows them.
        verify: 'f(t) = (p*exp(t) + q*t)/(r*exp(t) + s*t); near(answer, [f(60), f(-60)])'
        steps:
          - title: Find the dominant term far to the right
            text: |
              There $e^x$ outgrows $x$, so $x/e^x \to 0$. Divide the top and bottom by $e^x$.
              $$\frac{@{p} @{term(q, "x")}/e^x}{@{r} @{term(s, "x")}/e^x} \to @{p / r}$$
          - title: Find the dominant term far to the left
            text: |
              There $e^x \to 0$ while $x$ is huge in size, so divide by $x$ instead.
              $$\frac{@{p}e^x/x @{signed(q)}}{@{r}e^x/x @{signed(s)}} \to @{q / s}$$
          - title: Turn each finite limit into a line
            text: |
              The ends level off at different heights, so both $y = @{p / r}$ and $y = @{q / s}$ are asymptotes.
        takeaway: An exponential dominates at one end and vanishes at the other, so take both limits.
