skills:
  - Find limits of composite and piecewise functions from formulas, graphs and values
  - Use the growth rates of logarithms, powers and exponentials in limits at infinity
  - Choose two constants that make a piecewise function differentiable
  - Spot the derivative of a composite function inside a limit
  - Combine the product, quotient, chain and inverse function rules
  - Find a second derivative at a point of an implicit curve
lessons:
  - id: harder-limits
    title: Composite Limits and Growth Rates
    cards:
      - title: Follow the inner function
        text: |
          For a limit of $f(g(x))$, first find the number that $u = g(x)$ approaches. If $f$ is continuous there, just evaluate $f$. If $f$ jumps there, you must also know **from which side** $u$ arrives.

          As $x \to 0$, $u = \cos x$ approaches 1 from below, whichever side $x$ is on. For the graph shown, $f(\cos x)$ therefore approaches 2, even though $f$ has no two-sided limit at 1.

          In general, a two-sided limit exists exactly when the two one-sided limits of the **whole** expression agree.
        figures:
          - alt: The graph of f rises to an open dot at (1, 2), then continues from a closed dot at (1, 4).
            plot: |
              x 0..3 "x" step=1
              y 0..5 "y" step=1
              axes height=130
              line 0,1 1,2 blue
              line 1,4 3,3 blue
              point 1,2 open blue
              point 1,4 blue
      - title: Logarithms, then powers, then exponentials
        text: |
          We say $g$ **grows faster** than $f$, written $f \ll g$, when $f/g \to 0$ as $x \to \infty$. For any $p > 0$ and $b > 1$,
          $$\ln x \ll x^p \ll b^x$$
          Among powers the larger exponent wins, and among exponentials the larger base wins. Constant factors never change the ranking.

          Simplify before you rank, because a function can be in disguise: $\ln(2^x)$ is just $x\ln 2$, and $3^{2x}$ is $9^x$.
      - title: Divide by the dominant term
        text: |
          In a sum, the fastest-growing term eventually makes the others negligible. To see this in a quotient, divide the top and bottom by that term.
          $$\frac{6e^x + x^4}{2e^x + \ln x} = \frac{6 + x^4/e^x}{2 + (\ln x)/e^x}$$
          Both small fractions approach 0 as $x \to \infty$, so the limit is $6/2 = 3$. Under a root or inside a logarithm, factor the dominant term out instead.
    problems:
      - id: rank-growth
        title: Ranking functions in disguise
        skill: 2
        variants:
          - {n: 50, k: 3}
          - {n: 80, k: 4}
        prompt: |
          Order these functions by how fast they grow as $x \to \infty$, slowest first.
        order:
          - text: $\ln(x^@{n})$
            why: It equals $@{n}\ln x$, and a multiple of a logarithm is slower than every positive power.
          - text: $\sqrt{x}$
            why: Even the small power $x^{1/2}$ overtakes a logarithm.
          - text: $e^{@{k}\ln x}$
            why: This is the power $x^@{k}$, whose exponent is larger than $1/2$.
          - text: $\sqrt{e^x}$
            why: This is an exponential with base $\sqrt{e}$, so it overtakes every power.
          - text: $2^x$
            why: Its base 2 is larger than $\sqrt{e} \approx 1.65$.
        steps:
          - title: Rewrite each function in its simplest form
            text: |
              The symbols $e$ and $\ln$ can hide which family a function belongs to.
              $$\begin{aligned} \ln(x^@{n}) &= @{n}\ln x \\ e^{@{k}\ln x} &= x^@{k} \\ \sqrt{e^x} &= (\sqrt{e})^x \end{aligned}$$
          - title: Sort by family
            text: |
              The logarithm is slowest, despite its factor of @{n}. The powers $x^{1/2}$ and $x^@{k}$ follow, in order of exponent, and both exponentials beat them.
          - title: Compare the bases of the exponentials
            text: |
              Since $\sqrt{e} \approx 1.65$ is less than 2, the ratio $(\sqrt{e}/2)^x$ approaches 0. So $2^x$ is the fastest.
        takeaway: Simplify logarithms and exponents before deciding which family a function belongs to.
      - id: competing-exponentials
        title: A quotient with several exponentials
        skill: 2
        variants:
          - {a: 3, b: 5, n: 8}
          - {a: 5, b: 7, n: 10}
          - {a: 7, b: 3, n: 6}
        prompt: |
          What is this limit?
          $$\lim_{x \to \infty} \frac{@{a} \cdot 2^{2x + 1} + x^@{n}}{@{b} \cdot 4^x + 3^{x + 2}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * a / b}
          wrong:
            - value: a / b
              why: That ignores the $+1$ in the exponent, which doubles the leading term on top.
            - value: 2 * a / (b + 9)
              why: That counts $9 \cdot 3^x$ as a leading term. Its base is less than 4, so it becomes negligible.
            - value: '0'
              why: That compares the bases 2 and 4 as written, but $2^{2x}$ is the same as $4^x$.
        verify: 'near(answer, (a * 2^301 + 150^n) / (b * 4^150 + 3^152))'
        steps:
          - title: Write each exponential with the exponent x alone
            text: |
              Bases can be compared only when the exponents match.
              $$\begin{aligned} 2^{2x + 1} &= 2 \cdot 4^x \\ 3^{x + 2} &= 9 \cdot 3^x \end{aligned}$$
          - title: Divide through by the fastest term
            text: |
              The largest base is 4, so divide the top and bottom by $4^x$.
              $$\frac{@{2 * a} + x^@{n}/4^x}{@{b} + 9(3/4)^x}$$
          - title: Let the slower terms vanish
            text: |
              An exponential beats a power, so $x^@{n}/4^x \to 0$. Also $(3/4)^x \to 0$, since its base is below 1. What remains is $@{frac(2 * a, b)}$.
        takeaway: A constant added in an exponent is a constant factor, and it survives in the limit.
      - id: side-of-approach
        title: A composite limit at a jump
        skill: 1
        kind: chain
        variants:
          - {c: 2, p: 1, q: 4, V: 7, m: 3}
          - {c: 3, p: -2, q: 5, V: 1, m: 2}
          - {c: 4, p: -5, q: 2, V: 6, m: 5}
        prompt: |
          The function $g$ is differentiable, with $g(1) = @{c}$ and $g'(1) = -@{m}$. Also,
          $$f(x) = \begin{cases} x^2 @{signed(p)}, & x < @{c} \\ @{V}, & x = @{c} \\ @{q}x, & x > @{c} \end{cases}$$
          What is $\lim_{x \to 1^+} f(g(x))$?
        choice:
          show: '$@{it}$'
          right: {value: c^2 + p}
          wrong:
            - value: q * c
              why: The input $x$ comes from the right, but $g$ is falling, so $g(x)$ reaches @{c} from below.
            - value: V
              why: That is $f(g(1))$. A limit passes inside $f$ only where $f$ is continuous.
            - value: 1 + p
              why: That is the limit of $f(x)$ as $x \to 1$. The input of $f$ here is $g(x)$, which approaches @{c}.
        verify: 'f(u) = u < c ? u^2 + p : (u > c ? q*u : V); near(answer, f(c - m * sin(1e-7)), 1e-4)'
        steps:
          - title: Find where the inner function is heading
            text: |
              A differentiable function is continuous, so $g(x) \to @{c}$. That is exactly where $f$ jumps, so the side matters.
          - title: Use the derivative to find the side
            text: |
              Near $x = 1$,
              $$g(x) \approx @{c} - @{m}(x - 1)$$
              For $x$ just above 1, this is just **below** @{c}.
          - title: Take the matching one-sided limit of f
            text: |
              With $u = g(x)$, the piece for $u < @{c}$ applies.
              $$\lim_{u \to @{c}^-} (u^2 @{signed(p)}) = @{c^2 + p}$$
        takeaway: An inner function with a negative derivative swaps left and right in a one-sided limit.
      - id: function-of-itself
        title: A function composed with itself
        skill: 1
        kind: chain
        variants:
          - {L: 4, R: 2, V: 5}
          - {L: 2, R: 5, V: 4}
          - {L: 5, R: 4, V: 2}
        prompt: |
          The graph of $f$ is shown. What is $\lim_{x \to 1} f(f(x))$?
        figures:
          - alt: Segments run from (0, 1) up to a hole at (1, 3), down to (2, 1), and up to an open dot at (3, @{L}). Another runs from an open dot at (3, @{R}) to (5, 1). There are closed dots at (1, 2) and (3, @{V}).
            plot: |
              x 0..5 "x" step=1
              y 0..6 "y" step=1
              line 0,1 1,3 2,1 3,@{L} blue
              line 3,@{R} 5,1 blue
              point 1,3 open blue
              point 1,2 blue
              point 3,@{L} open blue
              point 3,@{R} open blue
              point 3,@{V} blue
        choice:
          show: '$@{it}$'
          right: {value: L}
          wrong:
            - value: V
              why: That is $f(3)$. The inner values come close to 3 but never equal it.
            - value: '1'
              why: That is $f(f(1))$. A limit as $x \to 1$ does not use the value at 1.
            - value: Infinity
              text: It does not exist
              why: The jump at 3 would matter only if the inner values fell on both sides of 3. They all lie below it.
        verify: 'f(u) = u < 2 ? 3 - 2*abs(u - 1) : (u < 3 ? 1 + (L - 1)*(u - 2) : R + (1 - R)*(u - 3)/2); abs(answer - f(f(1.00001))) < 0.01 and abs(answer - f(f(0.99999))) < 0.01'
        steps:
          - title: Read the inner limit from the graph
            text: |
              As $x \to 1$, the graph climbs toward the hole at height 3. So $u = f(x)$ approaches 3, whatever $f(1)$ is.
          - title: Decide from which side the inner values arrive
            text: |
              The hole is at a peak. On both sides of $x = 1$ the heights are less than 3, so $u \to 3^-$ in both cases.
          - title: Read the outer limit from that side only
            text: |
              Follow the graph toward the input 3 from the left, to the open dot.
              $$\lim_{u \to 3^-} f(u) = @{L}$$
        takeaway: At a peak of the inner function, a two-sided limit of a composite needs only a left-hand limit of the outer one.
      - id: log-over-root
        title: A logarithm over a square root
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2, n: 5}
          - {a: 2, b: 3, n: 6}
          - {a: 5, b: 4, n: 7}
        prompt: |
          Find the value of
          $$\lim_{x \to \infty} \frac{\ln\left(e^{@{a}x} + x^@{n}\right)}{\sqrt{@{b^2}x^2 + \ln x}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: a / b}
          wrong:
            - value: '0'
              why: That treats the top as a slow logarithm. The logarithm of an exponential grows like a multiple of $x$.
            - value: a / b^2
              why: That takes the square root of $x^2$ but not of its coefficient @{b^2}.
            - value: Infinity
              text: $\infty$
              why: That lets $e^{@{a}x}$ outrun the bottom, but the logarithm around it reduces it to $@{a}x$.
        verify: 'abs(answer - log(exp(a*100) + 100^n) / sqrt(b^2 * 100^2 + log(100))) < 0.001'
        steps:
          - title: Factor the dominant term inside the logarithm
            text: |
              The exponential dominates the power, and the logarithm of a product is a sum. The top is
              $$\begin{aligned} &\ln\left(e^{@{a}x}(1 + x^@{n}e^{-@{a}x})\right) \\ &= @{a}x + \ln(1 + x^@{n}e^{-@{a}x}) \end{aligned}$$
              The last logarithm approaches $\ln 1 = 0$.
          - title: Factor the dominant term under the root
            text: |
              The power dominates the logarithm. For $x > 1$ the bottom is
              $$x\sqrt{@{b^2} + \frac{\ln x}{x^2}}$$
              and the fraction under the root approaches 0.
          - title: Divide the top and bottom by x
            text: |
              Both grow like multiples of $x$, so only those multiples survive.
              $$\frac{@{a} + 0}{\sqrt{@{b^2} + 0}} = @{frac(a, b)}$$
        takeaway: Find the dominant term inside a logarithm or root first, and only then compare the top with the bottom.
      - id: hide-the-jump
        title: A constant that hides a jump
        skill: 1
        kind: chain
        variants:
          - {p: 2, q: 5}
          - {p: 6, q: 3}
          - {p: 3, q: 2}
        prompt: |
          Let $h(x) = (f(x))^2 + kf(x)$, where
          $$f(x) = \begin{cases} \dfrac{\sin(@{p}x)}{x}, & x < 0 \\[8pt] \dfrac{e^{@{q}x} - 1}{x}, & x > 0 \end{cases}$$
          For what value of the constant $k$, if any, does $\lim_{x \to 0} h(x)$ exist?
        choice:
          show: '$@{it}$'
          right: {value: -(p + q)}
          wrong:
            - value: p + q
              why: That loses a sign in solving $@{p^2} + @{p}k = @{q^2} + @{q}k$. A positive $k$ widens the jump.
            - value: -(1 + q)
              why: That takes the limit of $\sin(@{p}x)/x$ to be 1. The inner factor makes it @{p}.
            - value: Infinity
              text: There is none
              why: The function $f$ has no limit at 0, but $u^2 + ku$ can send two different inputs to one output.
        verify: 'H(u) = u^2 + answer*u; abs(answer) < 1000 and near(H(sin(-p*1e-6) / -1e-6), H((exp(q*1e-6) - 1) / 1e-6), 1e-3)'
        steps:
          - title: Find the one-sided limits of f
            text: |
              Each piece is a difference quotient at 0. The left one gives the derivative of $\sin(@{p}x)$ there, and the right one that of $e^{@{q}x}$.
              $$\begin{aligned} \lim_{x \to 0^-} f(x) &= @{p}\cos 0 = @{p} \\ \lim_{x \to 0^+} f(x) &= @{q}e^0 = @{q} \end{aligned}$$
          - title: Find the one-sided limits of h
            text: |
              The limit laws hold on each side separately. From the left, $h(x) \to @{p^2} + @{p}k$. From the right, $h(x) \to @{q^2} + @{q}k$.
          - title: Make the two sides agree
            text: |
              The two-sided limit exists exactly when these are equal.
              $$\begin{aligned} @{p^2} + @{p}k &= @{q^2} + @{q}k \\ (@{p} - @{q})k &= @{q^2} - @{p^2} \\ k &= @{-(p + q)} \end{aligned}$$
              Both sides then approach $@{-p * q}$.
        takeaway: An expression built from a function with a jump can still have a limit, so test each side of the whole expression.
  - id: derivatives-in-disguise
    title: Hidden Derivatives and Smooth Joins
    cards:
      - title: A limit may be a derivative
        text: |
          When the top of a quotient is a change in some function $F$, and the bottom is the change in its input, the limit is a derivative.
          $$\begin{aligned} F'(a) &= \lim_{h \to 0} \frac{F(a + h) - F(a)}{h} \\ &= \lim_{x \to a} \frac{F(x) - F(a)}{x - a} \end{aligned}$$
          Name $F$ and $a$, check that the subtracted number is $F(a)$, and differentiate. For example,
          $$\lim_{x \to 2} \frac{e^{x^2} - e^4}{x - 2}$$
          has $F(x) = e^{x^2}$. The chain rule gives $F'(x) = 2xe^{x^2}$, so the limit is $4e^4$.
      - title: A smooth join has two conditions
        text: |
          Where two smooth pieces meet, the function is differentiable only if their **heights** agree and their **slopes** agree. Two equations can fix two constants.

          Suppose $f(x) = e^{3x}$ for $x \le 0$, and $f(x) = a\sin(2x) + b$ for $x > 0$. Equal heights at 0 give $1 = b$. The derivatives are $3e^{3x}$ and $2a\cos(2x)$, so equal slopes give $3 = 2a$ and $a = 3/2$.

          When the equations are not linear, look for a whole expression that appears in both and substitute it.
    problems:
      - id: log-difference-quotient
        title: A limit with two logarithms
        skill: 4
        variants:
          - {a: 3, c: 1}
          - {a: 2, c: 3}
          - {a: 4, c: 2}
        let:
          N: a^2 + c
        prompt: |
          What is the value of this limit?
          $$\lim_{h \to 0} \frac{\ln\left((@{a} + h)^2 + @{c}\right) - \ln @{N}}{h}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * a / N}
          wrong:
            - value: 1 / N
              why: That differentiates the logarithm but leaves out the inner derivative $2x$.
            - value: '0'
              why: The top approaches 0, but so does the bottom, and their ratio need not be small.
            - value: 1 / (2 * a)
              why: That differentiates $\ln u$ as $1/u'$. The chain rule gives $u'/u$.
        verify: 'near(answer, (log((a + 1e-6)^2 + c) - log(a^2 + c)) / 1e-6, 1e-4)'
        steps:
          - title: Name the function whose input is nudged
            text: |
              Replace $@{a} + h$ by $x$ to get $F(x) = \ln(x^2 + @{c})$. The subtracted number is $F(@{a}) = \ln @{N}$, so the limit is $F'(@{a})$.
          - title: Differentiate with the chain rule
            text: |
              The derivative of $\ln u$ is $u'/u$.
              $$F'(x) = \frac{2x}{x^2 + @{c}}$$
          - title: Evaluate at the base point
            text: |
              As $h \to 0$, the input $@{a} + h$ settles at @{a}.
              $$F'(@{a}) = \frac{2(@{a})}{@{a}^2 + @{c}} = @{frac(2 * a, N)}$$
        takeaway: Whatever has $h$ added to it is the input, and everything around it is the function.
      - id: exponential-meets-arctangent
        title: Joining an exponential to an arctangent
        skill: 3
        variants:
          - {k: 2, m: 6, p: 7}
          - {k: 3, m: 12, p: 2}
          - {k: 4, m: 8, p: 9}
        prompt: |
          The constants $a$ and $b$ make $f$ differentiable at $x = 0$. Find $b$.
          $$f(x) = \begin{cases} ae^{@{k}x} + b, & x \le 0 \\ @{p} + \arctan(@{m}x), & x > 0 \end{cases}$$
        number:
          answer: p - m / k
          slips:
            - value: p - m
              why: That takes the slope of $ae^{@{k}x}$ at 0 to be $a$. The chain rule makes it $@{k}a$.
            - value: p
              why: That treats $ae^0$ as 0. It equals $a$, so the left height is $a + b$.
        verify: 'A = p - answer; near(slope(f(t) = A*exp(k*t) + answer, 0), slope(g(t) = p + atan(m*t), 0), 1e-3)'
        steps:
          - title: Match the heights at the join
            text: |
              A differentiable function must be continuous. Since $e^0 = 1$ and $\arctan 0 = 0$,
              $$a + b = @{p}$$
          - title: Match the slopes at the join
            text: |
              By the chain rule, the two pieces have derivatives
              $$@{k}ae^{@{k}x} \quad\text{and}\quad \frac{@{m}}{1 + @{m^2}x^2}$$
              At 0 these give $@{k}a = @{m}$, so $a = @{m / k}$.
          - title: Return to the height equation
            text: |
              The constant $b$ shifts the left piece until it meets the right one.
              $$b = @{p} - @{m / k} = @{p - m / k}$$
        takeaway: An added constant drops out of the slope equation, so solve that equation first.
      - id: composite-limit-from-table
        title: A limit evaluated from a table
        skill: 4
        kind: chain
        variants:
          - {a: 2, A: 3, B: 7, p: 5, q: -3}
          - {a: 3, A: 8, B: 2, p: -1, q: 4}
          - {a: 2, A: 1, B: 6, p: 3, q: 5}
        prompt: |
          The function $f$ is differentiable.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | @{a} | $@{A}$ | $@{p}$ |
          | @{a^2} | $@{B}$ | $@{q}$ |

          Find
          $$\lim_{x \to @{a}} \frac{xf(x^2) - @{a * B}}{x - @{a}}$$
        choice:
          show: '$@{it}$'
          right: {value: B + 2 * a^2 * q}
          wrong:
            - value: B + a * q
              why: That uses the product rule but omits the inner derivative $2x$ of $f(x^2)$.
            - value: 2 * a^2 * q
              why: That treats the factor $x$ as a constant. The product rule adds $f(@{a^2})$.
            - value: B + 2 * a^2 * p
              why: That reads $f'$ at @{a}. The outer derivative is taken at the inner value, @{a^2}.
        verify: 'F(t) = t * (B + q * sin(t^2 - a^2)); near(answer, (F(a + 1e-7) - a*B) / 1e-7, 1e-4)'
        steps:
          - title: Test whether the top is a change in one function
            text: |
              Let $F(x) = xf(x^2)$. Then
              $$F(@{a}) = @{a}f(@{a^2}) = @{a}(@{B}) = @{a * B}$$
              That is the number subtracted, so the limit is $F'(@{a})$.
          - title: Differentiate the product
            text: |
              The second factor is a composite, so it brings the inner derivative $2x$.
              $$F'(x) = f(x^2) + x \cdot 2xf'(x^2)$$
          - title: Read the table at the inner value
            text: |
              Both $f$ and $f'$ are needed at $@{a}^2 = @{a^2}$.
              $$F'(@{a}) = @{B} + @{2 * a^2}(@{q}) = @{B + 2 * a^2 * q}$$
        takeaway: A bare number on top of a difference quotient is often the function's value at the base point.
      - id: parabola-meets-root
        title: Joining a parabola to a square root
        skill: 3
        kind: chain
        variants:
          - {p: 1, q: 2}
          - {p: 2, q: 3}
          - {p: 1, q: 5}
        let:
          V: p + q
          A: 4 * p * V
        prompt: |
          For which constants is $f$ differentiable at $x = 1$?
          $$f(x) = \begin{cases} @{poly([p, 0, q])}, & x < 1 \\ \sqrt{ax + b}, & x \ge 1 \end{cases}$$
        choice:
          show: '$a = @{it[1]}$, $b = @{it[2]}$'
          right: {value: '[A, V^2 - A]'}
          wrong:
            - value: '[A / 2, V^2 - A / 2]'
              why: That drops the factor $\tfrac12$ from the derivative of a square root.
            - value: '[A, V - A]'
              why: That sets $a + b$ equal to the height @{V} without squaring it.
            - value: '[2 * p, V^2 - 2 * p]'
              why: That takes $a$ as the slope of the right piece. It is only the slope of the expression under the root.
        verify: 'g(t) = sqrt(answer[1]*t + answer[2]); near(g(1), p + q) and near((g(1 + 1e-7) - g(1)) / 1e-7, 2*p, 1e-4)'
        steps:
          - title: Write the condition for equal heights
            text: |
              The parabola arrives at the height $@{p} + @{q} = @{V}$, so
              $$\sqrt{a + b} = @{V}$$
          - title: Write the condition for equal slopes
            text: |
              The parabola's slope at 1 is @{2 * p}. By the chain rule, the root must have
              $$\frac{a}{2\sqrt{a + b}} = @{2 * p}$$
          - title: Substitute the whole root
            text: |
              The same root appears in both equations, and its value is known.
              $$\frac{a}{2(@{V})} = @{2 * p} \quad\Rightarrow\quad a = @{A}$$
          - title: Square the height equation
            text: |
              From $a + b = @{V^2}$,
              $$b = @{V^2} - @{A} = @{V^2 - A}$$
        takeaway: The derivative of a square root contains the root itself, so the height condition can be substituted whole.
      - id: derivative-at-infinity
        title: A large factor times a small difference
        skill: 4
        kind: chain
        variants:
          - {k: 3}
          - {k: 5}
          - {k: 6}
        prompt: |
          Let $F(u) = \arctan(u^3)$. What is this limit?
          $$\lim_{x \to \infty} x\left[F\left(1 + \frac{@{k}}{x}\right) - \frac{\pi}{4}\right]$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: 3 * k / 2}
          wrong:
            - value: 3 / (2 * k)
              why: That replaces $x$ by $1/(@{k}h)$. From $h = @{k}/x$ we get $x = @{k}/h$, so the @{k} multiplies.
            - value: k / 2
              why: That omits the inner derivative $3u^2$ when differentiating $F$.
            - value: '0'
              why: The bracket approaches 0, but it is multiplied by $x$, which grows just fast enough to balance it.
        verify: 'near(answer, 1e7 * (atan((1 + k/1e7)^3) - pi/4), 1e-4)'
        steps:
          - title: Give the small change in the input a name
            text: |
              Let $h = @{k}/x$. Then $x = @{k}/h$, and $h \to 0^+$ as $x \to \infty$. The expression becomes
              $$@{k} \cdot \frac{F(1 + h) - \pi/4}{h}$$
          - title: Identify the subtracted number
            text: |
              Since $F(1) = \arctan 1 = \pi/4$, the fraction is a difference quotient at 1. The limit is $@{k}F'(1)$.
          - title: Differentiate the composite
            text: |
              The derivative of $\arctan w$ is $w'/(1 + w^2)$, here with $w = u^3$.
              $$F'(u) = \frac{3u^2}{1 + u^6}$$
              $$@{k}F'(1) = @{k} \cdot \frac{3}{2} = @{frac(3 * k, 2)}$$
        takeaway: Multiplying by a large $x$ is dividing by a small step, so a limit at infinity can be a derivative too.
      - id: unknown-join
        title: A join at an unknown place
        skill: 3
        kind: chain
        variants:
          - {n: 2, m: 6}
          - {n: 3, m: 6}
          - {n: 2, m: 10}
        prompt: |
          The positive constants $k$ and $c$ make $f$ differentiable at $x = c$. What is $k$?
          $$f(x) = \begin{cases} kx^@{n}, & x \le c \\ @{m}\ln x, & x > c \end{cases}$$
        choice:
          right: {value: m / (n * e), text: '$@{m / n}/e$'}
          wrong:
            - value: exp(1 / n)
              text: $e^{1/@{n}}$
              why: That is $c$, the place where the pieces join.
            - value: m / n
              text: $@{m / n}$
              why: That assumes the join is at $c = 1$. The slopes would agree there, but the heights would not.
            - value: m / exp(n)
              text: $@{m}/e^@{n}$
              why: That leaves the factor @{n} out of the derivative of $kx^@{n}$, which gives $c = e$.
        verify: 'gap(t) = answer * t^n - m * log(t); abs(gap(argmin(gap, 0.2, 6))) < 1e-5'
        steps:
          - title: Write both conditions at the join
            text: |
              The heights must agree, and so must the slopes.
              $$\begin{aligned} kc^@{n} &= @{m}\ln c \\ @{n}k@{n == 2 ? "c" : "c^2"} &= \frac{@{m}}{c} \end{aligned}$$
          - title: Make the same expression appear in both
            text: |
              Multiply the slope equation by $c/@{n}$. Its left side becomes the height.
              $$kc^@{n} = @{m / n}$$
          - title: Solve for the place of the join
            text: |
              Substituting into the height equation removes $k$.
              $$@{m / n} = @{m}\ln c \quad\Rightarrow\quad c = e^{1/@{n}}$$
          - title: Solve for the coefficient
            text: |
              Now $c^@{n} = e$, so $ke = @{m / n}$ and $k = @{m / n}/e$.
        takeaway: When the place of a join is unknown, the height and slope conditions together determine it.
  - id: layered-derivatives
    title: Layered and Implicit Derivatives
    cards:
      - title: Work from the outside in
        text: |
          Ask which operation is done **last**, and start with its rule. Each inner derivative is then a smaller problem.

          In $y = \ln(x\sin x)$ the logarithm comes last, and its inside is a product:
          $$y' = \frac{\sin x + x\cos x}{x\sin x}$$
          Two rules that often appear as layers are
          $$\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$$
          $$(\arctan u)' = \frac{u'}{1 + u^2}$$
      - title: Inverse functions have reciprocal slopes
        text: |
          If $g$ is the inverse of $f$, then $y = g(x)$ means $f(y) = x$. Differentiating both sides gives $f'(y)\,y' = 1$, so
          $$g'(x) = \frac{1}{f'(g(x))}$$
          The two graphs are mirror images, so find the matching point first. If $f(7) = 2$ and $f'(7) = 5$, then $g(2) = 7$ and $g'(2) = 1/5$. The value of $f'(2)$ plays no part.
      - title: Differentiate the equation twice
        text: |
          On an implicit curve, both $y$ and $y'$ are functions of $x$. For $x^2 + y^2 = 5$, differentiating once and halving gives
          $$x + yy' = 0$$
          At $(2, 1)$ this says $y' = -2$. Differentiate again, using the product rule on $yy'$:
          $$1 + (y')^2 + yy'' = 0$$
          Only now put in the numbers: $1 + 4 + y'' = 0$, so $y'' = -5$.
    problems:
      - id: product-inside-composite
        title: A product inside a function
        skill: 5
        variants:
          - {G: 3, d: 4, p: 5, q: -1, r: 2}
          - {G: 4, d: -3, p: 2, q: 6, r: 7}
          - {G: 5, d: 2, p: -2, q: 4, r: 3}
        prompt: |
          The functions $f$ and $g$ are differentiable, with $g(2) = @{G}$ and $g'(2) = @{d}$.

          | $x$ | 2 | @{G} | @{2 * G} |
          |---|---|---|---|
          | $f'(x)$ | $@{p}$ | $@{q}$ | $@{r}$ |

          If $h(x) = f(x\,g(x))$, what is $h'(2)$?
        number:
          answer: r * (G + 2 * d)
          slips:
            - value: r * d
              why: That takes the derivative of $x\,g(x)$ to be $g'(x)$. It is a product, so it has two terms.
            - value: q * (G + 2 * d)
              why: That reads $f'$ at $g(2)$. The input of $f$ is the whole product $2g(2)$.
        verify: 'g(t) = G + d*(t - 2); f(u) = r*(u - 2*G) + (u - 2*G)^2; near(answer, slope(h(t) = f(t*g(t)), 2), 1e-4)'
        steps:
          - title: Evaluate the inside of f
            text: |
              Let $u = x\,g(x)$. Its value tells us where to read $f'$.
              $$u(2) = 2(@{G}) = @{2 * G}$$
          - title: Differentiate the inside
            text: |
              By the product rule, $u' = g(x) + x\,g'(x)$.
              $$u'(2) = @{G} + 2(@{d}) = @{G + 2 * d}$$
          - title: Multiply the outer and inner rates
            text: |
              The chain rule gives $h'(2) = f'(@{2 * G})\,u'(2)$.
              $$h'(2) = @{r}(@{G + 2 * d}) = @{r * (G + 2 * d)}$$
        takeaway: Find the value and the derivative of the inside separately, then join them with the chain rule.
      - id: arctangent-of-quotient
        title: The arctangent of a quotient
        skill: 5
        variants:
          - {c: 2}
          - {c: 3}
          - {c: 5}
        prompt: |
          For $x > 0$, which expression is $f'(x)$?
          $$f(x) = \arctan\left(\frac{x}{x + @{c}}\right)$$
        choice:
          right: {value: '"c / (2*x^2 + 2*c*x + c^2)"', text: '$\dfrac{@{c}}{@{poly([2, 2 * c, c^2])}}$'}
          wrong:
            - value: '"(x + c)^2 / (2*x^2 + 2*c*x + c^2)"'
              text: $\dfrac{(x + @{c})^2}{@{poly([2, 2 * c, c^2])}}$
              why: That is $1/(1 + u^2)$ alone, without the derivative of the quotient $u$.
            - value: '"-c / (2*x^2 + 2*c*x + c^2)"'
              text: $\dfrac{-@{c}}{@{poly([2, 2 * c, c^2])}}$
              why: That subtracts in the wrong order on top of the quotient rule.
            - value: '"c / ((1 + x^2) * (x + c)^2)"'
              text: $\dfrac{@{c}}{(1 + x^2)(x + @{c})^2}$
              why: That evaluates the arctangent's derivative at $x$ in place of the whole quotient.
        verify: 'sameFn(answer, d(x) = slope(f(t) = atan(t / (t + c)), x), 0.5, 4)'
        steps:
          - title: Differentiate the inner quotient
            text: |
              Call the quotient $u$. The quotient rule gives
              $$u' = \frac{(x + @{c}) - x}{(x + @{c})^2} = \frac{@{c}}{(x + @{c})^2}$$
          - title: Simplify the outer derivative
            text: |
              The arctangent contributes $1/(1 + u^2)$. Multiply its top and bottom by $(x + @{c})^2$ to clear the inner fraction.
              $$\frac{1}{1 + u^2} = \frac{(x + @{c})^2}{(x + @{c})^2 + x^2}$$
          - title: Multiply and cancel
            text: |
              The factor $(x + @{c})^2$ is on top of one and under the other.
              $$\begin{aligned} f'(x) &= \frac{@{c}}{(x + @{c})^2 + x^2} \\ &= \frac{@{c}}{@{poly([2, 2 * c, c^2])}} \end{aligned}$$
        takeaway: In the arctangent of a quotient, the squared denominator from the quotient rule clears the inner fraction.
      - id: ellipse-at-a-height
        title: Bending of an ellipse at a given height
        skill: 6
        variants:
          - {k: 2, c: 11, b: 2}
          - {k: 3, c: 17, b: 2}
          - {k: 2, c: 25, b: 3}
        prompt: |
          The ellipse $x^2 + @{k}y^2 = @{c}$ has two points where $y = @{b}$. What is the value of $\dfrac{d^2y}{dx^2}$ at both of them?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -c / (k^2 * b^3)}
          wrong:
            - value: -1 / (k * b)
              why: That treats $y$ as a constant when differentiating the slope.
            - value: c / (k^2 * b^3)
              why: That loses the slope's minus sign. The upper half of an ellipse is concave down.
            - value: (c - 2 * k * b^2) / (k^2 * b^3)
              why: That substitutes $y'$ into the quotient rule without its minus sign, so $x^2$ is subtracted.
        verify: 'near(answer, slope(Y(s) = sqrt((c - s^2)/k), sqrt(c - k*b^2), 2), 1e-4)'
        steps:
          - title: Find the slope at a general point
            text: |
              Differentiating gives $2x + @{2 * k}yy' = 0$, so
              $$y' = -\frac{x}{@{k}y}$$
          - title: Differentiate the slope and replace the first derivative
            text: |
              The quotient rule brings in $y'$ again. Substitute it, then multiply the top and bottom by $@{k}y$.
              $$y'' = -\frac{y - xy'}{@{k}y^2} = -\frac{@{k}y^2 + x^2}{@{k^2}y^3}$$
          - title: Use the curve's own equation
            text: |
              The top equals @{c} at every point of the ellipse, so $x$ is not needed.
              $$y'' = -\frac{@{c}}{@{k^2}(@{b})^3} = @{frac(-c, k^2 * b^3)}$$
        takeaway: After differentiating twice, look for the original equation inside the result.
      - id: implicit-mixed-term
        title: Bending of a curve with a mixed term
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 1}
          - {a: -1, b: 2}
          - {a: 3, b: 1}
        let:
          D: a + 2 * b
          m: -b / D
        prompt: |
          If $xy + y^2 = @{a * b + b^2}$, what is $\dfrac{d^2y}{dx^2}$ at $(@{a}, @{b})$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -(2 * m + 2 * m^2) / D}
          wrong:
            - value: -2 * m / D
              why: That differentiates $2yy'$ as $2yy''$, which loses the term $2(y')^2$.
            - value: -(m + 2 * m^2) / D
              why: That has only one $y'$ term. Both $y$ and $xy'$ contribute one.
            - value: (2 * m + 2 * m^2) / D
              why: That keeps the sign of $2y' + 2(y')^2$ when moving it to the other side.
        verify: 'near(answer, slope(Y(s) = (-s + sqrt(s^2 + 4*(a*b + b^2))) / 2, a, 2), 1e-4)'
        steps:
          - title: Find the slope at the point
            text: |
              The term $xy$ needs the product rule.
              $$y + xy' + 2yy' = 0$$
              At $(@{a}, @{b})$ this is $@{b} + @{D}y' = 0$, so $y' = @{frac(m)}$.
          - title: Differentiate each term again
            text: |
              Now $xy'$ gives $y' + xy''$, and $2yy'$ gives $2(y')^2 + 2yy''$. With the $y'$ from the first term,
              $$2y' + 2(y')^2 + (x + 2y)y'' = 0$$
          - title: Put in the three known values
            text: |
              Here $x + 2y = @{D}$, and the slope is $@{frac(m)}$.
              $$@{frac(2 * m)} + @{frac(2 * m^2)} + @{D}y'' = 0$$
              $$y'' = \frac{1}{@{D}} \cdot @{frac(-2 * m - 2 * m^2)} = @{frac(-(2 * m + 2 * m^2) / D)}$$
        takeaway: Differentiating the whole equation a second time avoids the quotient rule.
      - id: inverse-inside-quotient
        title: An inverse function inside a quotient
        skill: 5
        kind: chain
        variants:
          - {a: 1, p: 2, B: 9, q: 5}
          - {a: 3, p: 4, B: 7, q: 3}
          - {a: 2, p: 3, B: 10, q: 6}
        prompt: |
          The function $f$ is increasing and differentiable, and $g$ is its inverse.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | @{a} | 4 | @{p} |
          | 4 | @{B} | @{q} |

          If $h(x) = \dfrac{g(x^2)}{x}$, what is $h'(2)$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 / p - a / 4}
          wrong:
            - value: 2 / q - a / 4
              why: That takes $g'(4)$ as $1/f'(4)$. The slope of $f$ is needed where its output is 4.
            - value: 1 / (2 * p) - a / 4
              why: That leaves out the inner derivative $2x$ of $g(x^2)$.
            - value: 2 * p - a / 4
              why: That uses $f'(@{a})$ itself as $g'(4)$. An inverse has the reciprocal slope.
        verify: 'g(u) = root(f(t) = 4 + p*(t - a) + (t - a)^3 - u, -5, 9); near(answer, (g(2.001^2)/2.001 - g(1.999^2)/1.999) / 0.002, 1e-3)'
        steps:
          - title: Differentiate to see which values are needed
            text: |
              Use the quotient rule, with the chain rule for the top.
              $$h'(x) = \frac{2x\,g'(x^2) \cdot x - g(x^2)}{x^2}$$
              At $x = 2$ we need $g(4)$ and $g'(4)$.
          - title: Read the table backward for the inverse
            text: |
              Since $f(@{a}) = 4$, we have $g(4) = @{a}$. The slopes at these matching points are reciprocals.
              $$g'(4) = \frac{1}{f'(@{a})} = \frac{1}{@{p}}$$
          - title: Assemble the derivative
            text: |
              The factor $2x \cdot x$ equals 8 at $x = 2$.
              $$h'(2) = \frac{8 \cdot \frac{1}{@{p}} - @{a}}{4} = @{frac(2 / p - a / 4)}$$
        takeaway: For an inverse at an input, use the row of the table where that number is the output.
      - id: second-derivative-of-inverse
        title: The second derivative of an inverse
        skill: 6
        kind: chain
        variants:
          - {p: 1, c: 3}
          - {p: 2, c: 1}
          - {p: 3, c: -2}
        let:
          D: 3 + p
          b: 1 + p + c
        prompt: |
          Let $g$ be the inverse of $f(x) = @{poly([1, 0, p, c])}$. Given that $f(1) = @{b}$, what is $g''(@{b})$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -6 / D^3}
          wrong:
            - value: 1 / 6
              why: That is $1/f''(1)$. The reciprocal rule holds only for first derivatives.
            - value: -6 / D^2
              why: That differentiates $3y^2$ as $6y$, leaving out a factor of $y'$.
            - value: 6 / D^3
              why: That loses the sign. Reflecting a rising, concave up graph in $y = x$ makes it concave down.
        verify: 'G(s) = root(f(t) = t^3 + p*t + c - s, -3, 4); B = 1 + p + c; near(answer, (G(B + 0.02) - 2*G(B) + G(B - 0.02)) / 0.0004, 1e-3)'
        steps:
          - title: Describe the inverse as an implicit curve
            text: |
              The statement $y = g(x)$ means $f(y) = x$, so the graph of $g$ is
              $$@{poly([1, 0, p, c], "y")} = x$$
              We want $y''$ at the point $(@{b}, 1)$.
          - title: Find the slope there
            text: |
              Differentiate with respect to $x$.
              $$(3y^2 + @{p})\,y' = 1$$
              With $y = 1$, the slope is $y' = @{frac(1, D)}$.
          - title: Differentiate a second time
            text: |
              The first factor has derivative $6yy'$, so the product rule gives
              $$6y(y')^2 + (3y^2 + @{p})\,y'' = 0$$
          - title: Solve at the point
            text: |
              Put in $y = 1$ and the slope.
              $$y'' = -\frac{6}{@{D}}\left(\frac{1}{@{D}}\right)^2 = @{frac(-6, D^3)}$$
        takeaway: Any derivative of an inverse can be found by differentiating $f(y) = x$ implicitly.
