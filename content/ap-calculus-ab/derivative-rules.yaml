skills:
  - Estimate a derivative from average rates in a table or graph
  - Recognize the limit of a difference quotient as a derivative
  - Test a function for continuity and differentiability at a point
  - Differentiate powers, sines, cosines, exponentials and logarithms
  - Use the product and quotient rules, also with tangent and secant
  - Find and use the tangent line at a point
lessons:
  - id: rates-and-the-definition
    title: From Average Rate to Derivative
    cards:
      - title: Secants estimate tangents
        text: |
          The **average rate of change** of $f$ on $[a, b]$ is the slope of the secant line through the two end points.
          $$\frac{f(b) - f(a)}{b - a}$$
          The **derivative** is the slope of the tangent line at one point. To estimate it from a table, use the shortest interval around that point. If $f(4) = 19$ and $f(6) = 12$, then $f'(5)$ is about $-7/2$.
      - title: Two forms of one definition
        text: |
          Shrinking the interval turns the average rate into the derivative. You may name either the step $h$ or the second point $x$.
          $$f'(a) = \lim_{h \to 0} \frac{f(a + h) - f(a)}{h}$$
          $$f'(a) = \lim_{x \to a} \frac{f(x) - f(a)}{x - a}$$
          In both, the denominator is exactly the change in the input. If this limit exists, $f$ is also continuous at $a$, so $f(x) \to f(a)$.
      - title: Read a limit as a derivative
        text: |
          When a limit has that shape, name the function $f$ and the point $a$, and use a known derivative.
          $$\begin{aligned} (x^n)' &= nx^{n - 1} \\ (\sin x)' &= \cos x \\ (\cos x)' &= -\sin x \\ (e^x)' &= e^x \\ (\ln x)' &= 1/x \end{aligned}$$
          The value $f(a)$ is often disguised as a plain number. Since $2^5 = 32$,
          $$\lim_{h \to 0} \frac{(2 + h)^5 - 32}{h}$$
          is the derivative of $x^5$ at 2, which is $5 \cdot 2^4 = 80$.
    problems:
      - id: missing-reading
        title: A missing entry in a table
        skill: 1
        variants:
          - {A: 82, B: 74, D: 41, r: -2.5}
          - {A: 93, B: 90, D: 60, r: -1.5}
          - {A: 70, B: 58, D: 15, r: -3.5}
        prompt: |
          The depth of a melting snowbank is $D(t)$ centimeters on day $t$.

          | $t$ | $D(t)$ |
          |---|---|
          | 0 | @{A} |
          | 4 | @{B} |
          | 10 | $k$ |
          | 18 | @{D} |

          Using the shortest interval in the table that contains $t = 7$, a student estimates $D'(7)$ as $@{r}$ cm per day. What is $k$?
        number:
          answer: B + 6 * r
          unit: cm
          slips:
            - value: B + 3 * r
              why: That runs the rate only from day 4 to day 7. The entry $k$ belongs to day 10.
            - value: A + 10 * r
              why: That uses the interval from 0 to 10. The interval from 4 to 10 also contains 7 and is shorter.
        verify: near(ode(f(t, y) = r, 4, B, 10), answer)
        steps:
          - title: Choose the rows on either side of the day
            text: |
              The closest readings around $t = 7$ are at $t = 4$ and $t = 10$, so the estimate is the average rate between them.
          - title: Write that average rate
            text: |
              It is the change in depth over the change in time.
              $$\frac{k - @{B}}{10 - 4} = @{r}$$
          - title: Solve for the missing depth
            text: |
              Multiply by the 6 days and add the depth on day 4.
              $$k = @{B} + 6(@{r}) = @{B + 6 * r}\ \text{cm}$$
        takeaway: A table's estimate of a derivative is the average rate over the tightest interval around the point.
      - id: rank-secants-and-tangents
        title: Ranking average and instantaneous rates
        skill: 1
        prompt: |
          The graph of $f$ is shown. Put these four numbers in order from least to greatest.
        figures:
          - alt: A smooth curve falls steeply at x = 1 and flattens steadily as it passes x = 3 and x = 5, still falling.
            plot: |
              x 0..6 "x" step=1
              y 0..8 "y" bare
              fn 0.5 + 7*exp(-0.45*x) "f"
              point 1,0.5+7*exp(-0.45)
              point 3,0.5+7*exp(-1.35)
              point 5,0.5+7*exp(-2.25)
        order:
          - text: $f'(1)$
            why: The curve falls faster at 1 than anywhere to its right, so this slope is the most negative.
          - text: $\frac12(f(3) - f(1))$
            why: This is the average slope from 1 to 3, where the curve is already flatter than at 1.
          - text: $f'(3)$
            why: The curve is flatter at 3 than anywhere between 1 and 3.
          - text: $\frac12(f(5) - f(3))$
            why: This is the average slope beyond 3, where the curve is flatter still, so it is closest to 0.
        steps:
          - title: Read each number as a slope
            text: |
              The derivatives are tangent slopes. Each halved difference is a rise over a run of 2, so it is the slope of a secant, on $[1, 3]$ or on $[3, 5]$.
          - title: See how the slope changes along the curve
            text: |
              The curve falls but flattens. Its slopes are negative and move toward 0, so they **increase** from left to right.
          - title: Place each secant between its end tangents
            text: |
              With increasing slopes, an average is above the slope at the start of its interval and below the slope at the end. So the order is the tangent at 1, the secant on $[1, 3]$, the tangent at 3, and the secant on $[3, 5]$.
        takeaway: Where a curve bends one way, the secants on either side of a point trap the derivative between them.
      - id: name-the-derivative
        title: Limits that are derivatives in disguise
        skill: 2
        variants:
          - {a: 3}
          - {a: 5}
        prompt: |
          Match each quotient to its limit as $h \to 0$.
        match:
          - left: $\frac{\ln(@{a} + h) - \ln @{a}}{h}$
            right: $1/@{a}$
            why: This is the derivative of $\ln x$ at @{a}.
          - left: $\frac{\sqrt{@{a^2} + h} - @{a}}{h}$
            right: $1/@{2 * a}$
            why: This is the derivative of $\sqrt{x}$ at @{a^2}.
          - left: $\frac{@{a}e^h - @{a}}{h}$
            right: $@{a}$
            why: This is the derivative of $@{a}e^x$ at 0.
          - left: $\frac{(@{a} + h)^2 - @{a^2}}{h}$
            right: $@{2 * a}$
            why: This is the derivative of $x^2$ at @{a}.
        steps:
          - title: Find the function and the point in each
            text: |
              The point is the number to which $h$ is added. We have $\ln x$ at @{a}, $\sqrt{x}$ at @{a^2}, and $x^2$ at @{a}. In $@{a}e^h$, the step is added to 0.
          - title: Differentiate each function
            text: |
              In each quotient the number subtracted is the function's value at that point, so each limit is a derivative. In the same order, the derivatives are
              $$\frac{1}{x}, \quad \frac{1}{2\sqrt{x}}, \quad 2x, \quad @{a}e^x$$
          - title: Evaluate each at its own point
            text: |
              The logarithm gives $1/@{a}$ and the root gives $1/@{2 * a}$. The square gives @{2 * a}, and the exponential gives $@{a}e^0 = @{a}$.
        takeaway: In a difference quotient, the number beside the step is the point and what surrounds it is the function.
      - id: formula-for-the-change
        title: A derivative from a formula for the change
        skill: 2
        variants:
          - {p: 2, q: -5, a: 2}
          - {p: 3, q: 4, a: -2}
          - {p: 4, q: -9, a: 3}
        prompt: |
          For a certain function $f$ and every number $h$, the difference $f(@{a} + h) - f(@{a})$ equals
          $$@{p}h^2 @{term(q, "h")} + @{p + 1}\sin h$$
          What is $f'(@{a})$?
        choice:
          show: $@{it}$
          right: {value: q + p + 1}
          wrong:
            - value: '0'
              why: That is the limit of the difference itself. It must be divided by $h$ before $h$ shrinks.
            - value: q
              why: That discards the sine because $\sin 0 = 0$. It is divided by $h$, and $(\sin h)/h \to 1$.
            - value: p * a + q + p + 1
              why: That puts $@{a}$ in place of $h$ in the term $@{p}h$. The point is $@{a}$, but the step $h$ approaches 0.
        verify: near(answer, slope(f(t) = p*(t - a)^2 + q*(t - a) + (p + 1)*sin(t - a), a))
        steps:
          - title: Form the average rate of change
            text: |
              We are given the change in output, so divide it by the change in input, $h$.
              $$@{p}h @{signed(q)} + @{p + 1} \cdot \frac{\sin h}{h}$$
          - title: See what each term does as the step shrinks
            text: |
              The term $@{p}h$ approaches 0 and the constant stays. The quotient $(\sin h)/h$ approaches 1.
          - title: Add the limits
            text: |
              The limit of the average rate is the derivative.
              $$f'(@{a}) = 0 @{signed(q)} + @{p + 1} = @{q + p + 1}$$
        takeaway: You can find a derivative without knowing the function, as long as you know how its output changes.
      - id: disguised-cosine
        title: A trigonometric limit away from zero
        skill: 2
        kind: chain
        variants:
          - {k: 4}
          - {k: 6}
          - {k: 10}
        prompt: |
          Find this limit.
          $$\lim_{x \to \pi/3} \frac{@{k}\cos x - @{k / 2}}{3x - \pi}$$
        choice:
          right:
            value: -k * sqrt(3) / 6
            text: $@{surd(3, -k / 6)}$
          wrong:
            - value: -k * sqrt(3) / 2
              text: $@{surd(3, -k / 2)}$
              why: That is the derivative of $@{k}\cos x$ at $\pi/3$. The denominator is 3 times the change in $x$, so a factor of $1/3$ remains.
            - value: k * sqrt(3) / 6
              text: $@{surd(3, k / 6)}$
              why: That takes the derivative of $\cos x$ to be $\sin x$. It is $-\sin x$.
            - value: -k / 6
              text: $@{frac(-k, 6)}$
              why: That uses $1/2$ for $\sin(\pi/3)$. It is the cosine that equals $1/2$ there.
        verify: near(answer, limit(f(t) = (k*cos(t) - k/2)/(3*t - pi), pi/3), 1e-5)
        steps:
          - title: Recognize the constant in the numerator
            text: |
              Let $f(x) = @{k}\cos x$. Then $f(\pi/3) = @{k / 2}$, so the numerator is the change $f(x) - f(\pi/3)$.
          - title: Make the denominator the change in x
            text: |
              The definition needs $x - \pi/3$ below, so factor out the 3.
              $$\frac{1}{3} \cdot \frac{f(x) - f(\pi/3)}{x - \pi/3}$$
          - title: Replace the quotient with the derivative
            text: |
              Since $f'(x) = -@{k}\sin x$, the limit is
              $$\frac{1}{3}\left(-@{k} \cdot \frac{\sqrt{3}}{2}\right) = @{surd(3, -k / 6)}$$
        takeaway: A quotient is a derivative only when its denominator is exactly the change in the input, so factor out any extra constant.
      - id: squares-in-a-quotient
        title: A limit built from an unknown function
        skill: 2
        kind: chain
        variants:
          - {a: 2, V: 3, m: 8}
          - {a: 3, V: 5, m: -6}
          - {a: 4, V: 6, m: 10}
        prompt: |
          A function has $f(@{a}) = @{V}$ and $f'(@{a}) = @{m}$. What is this limit?
          $$\lim_{x \to @{a}} \frac{(f(x))^2 - @{V^2}}{x^2 - @{a^2}}$$
        choice:
          show: $@{frac(it)}$
          right: {value: V * m / a}
          wrong:
            - value: m^2
              why: That treats the quotient as the square of a difference quotient. A difference of squares is not the square of a difference.
            - value: 2 * V * m
              why: That divides by $x - @{a}$ only. The factor $x + @{a}$ is in the denominator too.
            - value: V / a
              why: That cancels $f(x) - @{V}$ against $x - @{a}$. Their quotient approaches $f'(@{a})$, not 1.
        verify: near(answer, limit(g(t) = ((V + m*(t - a) + (t - a)^2)^2 - V^2)/(t^2 - a^2), a), 1e-5)
        steps:
          - title: Factor to uncover a difference quotient
            text: |
              The top and bottom are both differences of squares.
              $$\frac{f(x) - @{V}}{x - @{a}} \cdot \frac{f(x) + @{V}}{x + @{a}}$$
          - title: Take the limit of each factor
            text: |
              Because $f(@{a}) = @{V}$, the left factor approaches $f'(@{a}) = @{m}$. A differentiable function is continuous, so $f(x) \to @{V}$ in the right factor.
          - title: Multiply the two limits
            text: |
              Both exist, so the product law applies.
              $$@{m} \cdot \frac{@{V} + @{V}}{@{a} + @{a}} = @{V * m / a}$$
        takeaway: Split an unfamiliar quotient into a difference quotient and a factor that is continuous.
  - id: basic-rules-and-smoothness
    title: Basic Rules and Differentiability
    cards:
      - title: Rewrite, then differentiate
        text: |
          Sums are differentiated term by term, and constant factors stay. A constant term, even one like $\ln 7$ or $e^2$, has derivative 0.

          Write roots and reciprocals as powers, so that $(x^n)' = nx^{n - 1}$ applies.
          $$\left(\frac{6}{\sqrt{x}}\right)' = (6x^{-1/2})' = -3x^{-3/2}$$
          The laws of logarithms and exponents help in the same way. Since $\ln(7x) = \ln 7 + \ln x$, its derivative is just $1/x$.
      - title: Differentiable is stronger than continuous
        text: |
          A function is **differentiable** at $a$ when its difference quotient has the same finite limit from both sides. That forces it to be continuous at $a$.

          The reverse is false. A continuous graph has no derivative at a corner, like $|x|$ at 0, or at a vertical tangent, like $\sqrt[3]{x}$ at 0. A graph with a break never has a derivative there.
      - title: Heights first, slopes second
        text: |
          At the join of a piecewise function, make two tests. Equal heights give continuity. Equal heights **and** equal slopes give differentiability.
          $$f(x) = \begin{cases} \sin x, & x \le 0 \\ x + 1, & x > 0 \end{cases}$$
          Both pieces have slope 1 at the join, but their heights are 0 and 1. The graph jumps, so $f'(0)$ does not exist. With two unknown constants, the two tests give you two equations.
    problems:
      - id: cube-root-and-reciprocal
        title: A slope with a cube root and a reciprocal
        skill: 4
        variants:
          - {p: 6, q: 32}
          - {p: 9, q: 16}
          - {p: 12, q: 48}
        prompt: |
          Find $f'(8)$, as a decimal, for
          $$f(x) = @{p}\sqrt[3]{x^2} - \frac{@{q}}{x}$$
        number:
          answer: p / 3 + q / 64
          slips:
            - value: p / 3 - q / 64
              why: That keeps the minus sign on the second term. The exponent $-1$ comes down and makes it positive.
            - value: 4 * p / 3 + q / 64
              why: That uses $x^{1/3}$ in the derivative. Subtracting 1 from $2/3$ gives $-1/3$.
        verify: near(answer, slope(f(t) = p*cbrt(t^2) - q/t, 8))
        steps:
          - title: Write both terms as powers
            text: |
              A cube root divides the exponent by 3, and a reciprocal makes it negative.
              $$f(x) = @{p}x^{2/3} - @{q}x^{-1}$$
          - title: Use the power rule on each
            text: |
              Multiply by $2/3$ and by $-1$, and lower each exponent by 1.
              $$f'(x) = @{2 * p / 3}x^{-1/3} + @{q}x^{-2}$$
          - title: Evaluate the powers of 8
            text: |
              The cube root of 8 is 2, and its square is 64.
              $$f'(8) = \frac{@{2 * p / 3}}{2} + \frac{@{q}}{64} = @{p / 3 + q / 64}$$
        takeaway: Roots and reciprocals obey the power rule once they are written with exponents.
      - id: log-and-exponent-laws
        title: A logarithm and an exponential with constants
        skill: 4
        variants:
          - {k: 5, n: 3, c: 2}
          - {k: 2, n: 4, c: 3}
          - {k: 7, n: 2, c: 4}
        prompt: |
          For $x > 0$, what is the derivative of $f(x) = \ln(@{k}x^@{n}) + e^{x + @{c}}$?
        choice:
          right:
            value: '"n/x + exp(x + c)"'
            text: $\dfrac{@{n}}{x} + e^{x + @{c}}$
          wrong:
            - value: '"1/(k*x^n) + exp(x + c)"'
              text: $\dfrac{1}{@{k}x^@{n}} + e^{x + @{c}}$
              why: That takes the reciprocal of whatever is inside the logarithm. The rule gives a plain reciprocal only for $\ln x$ itself.
            - value: '"k*n/x + exp(x + c)"'
              text: $\dfrac{@{k * n}}{x} + e^{x + @{c}}$
              why: That pulls the @{k} out of the logarithm as a factor. It splits off as the added constant $\ln @{k}$.
            - value: '"n/x + (x + c)*exp(x + c - 1)"'
              text: $\dfrac{@{n}}{x} + (x + @{c})e^{x + @{c - 1}}$
              why: That uses the power rule on an exponential. The power rule needs a constant exponent.
        verify: sameFn(answer, d(x) = slope(f(t) = log(k*t^n) + exp(t + c), x), 0.5, 2)
        steps:
          - title: Expand the logarithm
            text: |
              A product inside becomes a sum, and an exponent becomes a factor.
              $$\ln(@{k}x^@{n}) = \ln @{k} + @{n}\ln x$$
          - title: Split the exponential
            text: |
              A sum in the exponent becomes a product, and $e^@{c}$ is only a constant factor.
              $$e^{x + @{c}} = e^@{c} \cdot e^x$$
          - title: Differentiate term by term
            text: |
              The constant $\ln @{k}$ gives 0, $\ln x$ gives $1/x$, and $e^x$ is unchanged.
              $$f'(x) = \frac{@{n}}{x} + e^@{c}e^x = \frac{@{n}}{x} + e^{x + @{c}}$$
        takeaway: The laws of logarithms and exponents can reduce a function to terms that the basic rules handle.
      - id: test-a-join
        title: Testing the join of two pieces
        skill: 3
        variants:
          - {p: 3, c: 2, m: 3, d: 4, key: neither}
          - {p: 2, c: 3, m: 5, d: 5, key: corner}
          - {p: 4, c: -1, m: 4, d: 3, key: smooth}
        prompt: |
          Which describes $f$ at $x = 0$?
          $$f(x) = \begin{cases} @{p}e^x @{signed(c)}, & x \le 0 \\ @{m}x + @{d}\cos x, & x > 0 \end{cases}$$
        choice:
          pick: key
          options:
            - id: smooth
              text: Both continuous and differentiable
              why: 'That needs two matches, and only one holds. The heights are @{p + c} and @{d}, and the slopes are @{p} and @{m}.'
            - id: corner
              text: Continuous but not differentiable
              why: 'That describes a corner, with equal heights and unequal slopes. Here the slopes of both pieces are @{p}.'
            - id: impossible
              text: Differentiable but not continuous
              why: No function can be this. Even when the slopes of two pieces match, a break destroys the derivative.
            - id: neither
              text: Neither continuous nor differentiable
              why: 'Different formulas need not leave a gap. Since $e^0$ and $\cos 0$ are both 1, both pieces reach @{d}.'
        verify: 'f(t) = t <= 0 ? p*exp(t) + c : m*t + d*cos(t); h = 1e-6; answer == (abs(f(h) - f(0)) > 0.01 ? "neither" : (abs((f(h) - f(0))/h - (f(0) - f(-h))/h) > 0.01 ? "corner" : "smooth"))'
        steps:
          - title: Compare the heights at the join
            text: |
              The left piece gives the value and the left limit, and the right piece gives the right limit.
              $$@{p}e^0 @{signed(c)} = @{p + c}$$
              $$@{m}(0) + @{d}\cos 0 = @{d}$$
          - title: Compare the slopes of the pieces
            text: |
              The left piece has derivative $@{p}e^x$, which is @{p} at 0. The right piece has derivative $@{m} - @{d}\sin x$, which is @{m} at 0.
          - title: Put the two tests together
            text: |
              @{key == "neither" ? "The heights differ, so the graph jumps. The matching slopes cannot help, because a function that is not continuous is not differentiable." : (key == "corner" ? "The heights agree, so the function is continuous. The slopes differ, so the graph has a corner and no derivative." : "The heights agree, so the function is continuous. The slopes agree as well, so it is differentiable.")}
        takeaway: Matching slopes give a derivative at a join only if the heights match too.
      - id: one-sided-quotients
        title: What one-sided difference quotients imply
        skill: 3
        kind: chain
        prompt: |
          A function $f$ is defined for all $x$, and
          $$\lim_{h \to 0^-} \frac{f(4 + h) - f(4)}{h} = -1$$
          $$\lim_{h \to 0^+} \frac{f(4 + h) - f(4)}{h} = 3$$
          Which of these statements must be true?

          I. $\lim_{x \to 4} f(x)$ exists.

          II. $f$ is continuous at $x = 4$.

          III. $f$ is differentiable at $x = 4$.
        choice:
          right: I and II only
          wrong:
            - text: None of the three
              why: That reads $-1$ and 3 as one-sided limits of $f$. They are one-sided slopes, and both are finite.
            - text: I only
              why: If the limit of $f$ differed from $f(4)$, the numerators would not approach 0 and the quotients would be unbounded.
            - text: I, II and III
              why: Having a slope on each side is not enough. The derivative exists only if those slopes are equal.
        steps:
          - title: Say what the two limits measure
            text: |
              They are the slopes of the graph at 4 from the left and from the right. They differ, so $f'(4)$ does not exist and III is false.
          - title: Recover the change in f from the quotient
            text: |
              The change $f(4 + h) - f(4)$ is the quotient times $h$. From the left it approaches $(-1)(0) = 0$, and from the right $(3)(0) = 0$.
          - title: Interpret a change that vanishes
            text: |
              From both sides, $f(x)$ approaches $f(4)$. So the limit exists and equals the value, and I and II hold. The graph has a corner at 4.
        takeaway: Finite one-sided derivatives force continuity, even when they disagree with each other.
      - id: parallel-tangents
        title: Where two curves have parallel tangents
        skill: 4
        kind: chain
        variants:
          - {r: 2, s: 3}
          - {r: 3, s: 5}
          - {r: 4, s: 1}
        let:
          k: 2 * r * s
          p: 2 * (s - r)
        prompt: |
          Let $f(x) = @{k}\ln x$ and $g(x) = @{poly([1, p, 0])}$. What are all values of $c$ for which the graphs of $f$ and $g$ have parallel tangent lines at $x = c$?
        choice:
          right:
            value: '[r]'
            text: $@{r}$ only
          wrong:
            - value: '[-s, r]'
              text: $-@{s}$ and $@{r}$
              why: Both solve the quadratic, but $\ln x$ is undefined at $-@{s}$, so $f$ has no tangent there.
            - value: '[s]'
              text: $@{s}$ only
              why: That reverses the signs of the roots. The factor $c + @{s}$ vanishes at $-@{s}$.
            - value: '[-p / 2]'
              text: $@{-p / 2}$ only
              why: That solves $g'(c) = 0$. The slopes must equal each other, and the slope of $f$ is never 0.
        verify: 'min(answer) > 0 and near(slope(f(t) = 2*r*s*log(t), answer[1]), slope(g(t) = t^2 + 2*(s - r)*t, answer[1]))'
        steps:
          - title: Turn the word parallel into an equation
            text: |
              Parallel lines have equal slopes, so we need $f'(c) = g'(c)$.
              $$\frac{@{k}}{c} = 2c @{signed(p)}$$
          - title: Clear the fraction and factor
            text: |
              Multiply by $c$, divide by 2, and gather the terms on one side.
              $$@{poly([1, s - r, -r * s], "c")} = 0$$
              $$(c - @{r})(c + @{s}) = 0$$
          - title: Check each root against the domains
            text: |
              The logarithm needs a positive input, so $-@{s}$ is out. At $c = @{r}$, both slopes are @{2 * s}.
        takeaway: A derivative's formula may make sense where the function does not, so check solutions against the original domain.
      - id: two-constants-one-join
        title: Two constants for a smooth join
        skill: 3
        kind: chain
        variants:
          - {p: 2, q: 3}
          - {p: 3, q: -6}
          - {p: 4, q: 6}
        let:
          H: p + q
          A: 2 * (H + 2 * p) / 3
        prompt: |
          The function $f$ is differentiable at $x = 1$, where $a$ and $b$ are constants.
          $$f(x) = \begin{cases} @{poly([p, 0, q])}, & x < 1 \\ a\sqrt{x} + b/x, & x \ge 1 \end{cases}$$
          What are $a$ and $b$?
        choice:
          show: $a = @{frac(it[1])},\ b = @{frac(it[2])}$
          right: {value: '[A, H - A]'}
          wrong:
            - value: '[2 * (H - 2 * p), 4 * p - H]'
              why: That gives $b/x$ the slope $b$ at 1. Its derivative is $-b/x^2$, so the slope is $-b$.
            - value: '[(H + 2 * p) / 2, (H - 2 * p) / 2]'
              why: That gives $a\sqrt{x}$ the slope $a$ at 1. The power rule brings down $1/2$.
            - value: '[2 * (H + p) / 3, H - 2 * (H + p) / 3]'
              why: That gives $@{p}x^2$ the slope @{p} at 1. The exponent doubles it to @{2 * p}.
        verify: 'L(t) = p*t^2 + q; R(t) = answer[1]*sqrt(t) + answer[2]/t; near(L(1), R(1)) and near(slope(L, 1), slope(R, 1))'
        steps:
          - title: Make the heights agree
            text: |
              A differentiable function is continuous, so the pieces must meet at $x = 1$.
              $$a + b = @{H}$$
          - title: Make the slopes agree
            text: |
              The left piece has derivative $@{2 * p}x$. The right piece has derivative
              $$\frac{a}{2\sqrt{x}} - \frac{b}{x^2}$$
              At $x = 1$, that requires
              $$\frac{a}{2} - b = @{2 * p}$$
          - title: Solve the two equations together
            text: |
              Adding them eliminates $b$.
              $$\frac{3a}{2} = @{H + 2 * p}, \quad a = @{A}$$
              Then $b = @{H} - @{A} = @{H - A}$.
        takeaway: Differentiability at a join gives two equations, one for the heights and one for the slopes.
  - id: products-quotients-tangents
    title: Products, Quotients and Tangent Lines
    cards:
      - title: The product and quotient rules
        text: |
          When two factors change, each takes a turn at being differentiated.
          $$(uv)' = u'v + uv'$$
          $$\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$$
          Order matters in the quotient rule: the derivative of the **top** comes first. At a single point you need only four numbers. If $u = 6$, $u' = 1$, $v = 2$ and $v' = 3$, the product has slope 20 and the quotient has slope $-4$.
      - title: Tangent and secant
        text: |
          Writing $\tan x$ as $\sin x/\cos x$ and $\sec x$ as $1/\cos x$, the quotient rule gives two derivatives that are worth remembering.
          $$\begin{aligned} (\tan x)' &= \sec^2 x \\ (\sec x)' &= \sec x\tan x \end{aligned}$$
          To evaluate a secant, take the reciprocal of the cosine. At $\pi/4$ the secant is $\sqrt{2}$, so the graph of $\tan x$ has slope 2 there.
      - title: A tangent shares a point and a slope
        text: |
          The tangent line at $x = a$ has the curve's height and the curve's slope there.
          $$y - f(a) = f'(a)(x - a)$$
          For $f(x) = x\ln x$, the derivative is $\ln x + 1$. At $x = 1$ the height is 0 and the slope is 1, so the tangent is $y = x - 1$.

          If the point of contact is unknown, name it and write both conditions. Perpendicular lines have slopes whose product is $-1$.
    problems:
      - id: unknown-factor-slope
        title: Working back from a product's derivative
        skill: 5
        variants:
          - {a: 2, c: 1, V: 3, D: 32}
          - {a: 3, c: -5, V: 2, D: 4}
          - {a: 1, c: 4, V: -5, D: 15}
        let:
          u: a^2 + c
        prompt: |
          Let $h(x) = (x^2 @{signed(c)})f(x)$, where $f$ is differentiable. If $f(@{a}) = @{V}$ and $h'(@{a}) = @{D}$, what is $f'(@{a})$?
        number:
          answer: (D - 2 * a * V) / u
          slips:
            - value: D / u
              why: That treats $x^2 @{signed(c)}$ as a constant factor. It changes too, which adds the term $2xf(x)$.
            - value: D / (2 * a)
              why: That takes the derivative of a product to be the product of the derivatives.
        verify: near(slope(h(t) = (t^2 + c)*(V + answer*(t - a)), a), D)
        steps:
          - title: Differentiate the product in general
            text: |
              Both factors depend on $x$, so there are two terms.
              $$h'(x) = 2xf(x) + (x^2 @{signed(c)})f'(x)$$
          - title: Put in the known values
            text: |
              At $x = @{a}$ the polynomial has value @{u} and slope @{2 * a}.
              $$@{D} = @{2 * a}(@{V}) + @{u}f'(@{a})$$
          - title: Isolate the unknown slope
            text: |
              Remove the part of the change that the polynomial causes, then divide.
              $$f'(@{a}) = \frac{@{D} @{signed(-2 * a * V)}}{@{u}} = @{(D - 2 * a * V) / u}$$
        takeaway: The product rule links five numbers at a point, so any four give the fifth.
      - id: tangent-meets-axis
        title: Where a tangent line crosses the axis
        skill: 6
        kind: chain
        variants:
          - {n: 3, a: 2}
          - {n: 4, a: 1}
          - {n: 3, a: 3}
        let:
          H: a^n
          M: n * a^(n - 1) + a^n
          E: 'a == 1 ? "e" : concat("e^", string(a))'
        prompt: |
          The line tangent to $y = x^@{n}e^x$ at $x = @{a}$ crosses the $x$-axis at one point. Find the $x$-coordinate of that point, as a decimal.
        number:
          answer: a - H / M
          slips:
            - value: a - a / n
              why: That uses $@{n}x^@{n - 1}e^x$ as the whole derivative. The product rule adds $x^@{n}e^x$.
            - value: a + H / M
              why: That moves the wrong way. The point is above the axis and the line rises, so it crosses to the left of @{a}.
        verify: 'f(t) = t^n*exp(t); near(f(a)/(a - answer), slope(f, a))'
        steps:
          - title: Find the slope with the product rule
            text: |
              Each factor is differentiated in turn.
              $$y' = @{n}x^@{n - 1}e^x + x^@{n}e^x$$
              At $x = @{a}$, this is $@{coef(M, E)}$.
          - title: Write the tangent line
            text: |
              The curve's height at $x = @{a}$ is $@{coef(H, E)}$.
              $$y - @{coef(H, E)} = @{coef(M, E)}(x - @{a})$$
          - title: Set y to zero
            text: |
              The exponential cancels from both sides, leaving $-@{H} = @{M}(x - @{a})$.
              $$x = @{a} - \frac{@{H}}{@{M}} = @{a - H / M}$$
        takeaway: Keep exact values in a tangent line, because awkward factors often cancel when you use it.
      - id: secant-times-tangent
        title: The slope of a trigonometric product
        skill: 5
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          If $f(x) = @{k}\sec x\tan x$, what is $f'(\pi/3)$?
        choice:
          show: $@{it}$
          right: {value: 14 * k}
          wrong:
            - value: 8 * sqrt(3) * k
              text: $@{8 * k}\sqrt{3}$
              why: That multiplies the two derivatives together. The product rule differentiates one factor at a time.
            - value: 2 * k
              why: That is $@{k}\sec(\pi/3)$, which runs the rule backward. The derivative of $\sec x$ is $\sec x\tan x$, not the reverse.
            - value: 8 * k
              why: That differentiates only the tangent. The secant changes too, and adds $@{k}\sec x\tan^2 x$.
        verify: near(answer, slope(f(t) = k*sin(t)/cos(t)^2, pi/3))
        steps:
          - title: Differentiate one factor at a time
            text: |
              The secant gives $\sec x\tan x$, which multiplies $\tan x$. The tangent gives $\sec^2 x$, which multiplies $\sec x$.
              $$f'(x) = @{k}(\sec x\tan^2 x + \sec^3 x)$$
          - title: Find the two trigonometric values
            text: |
              At $\pi/3$ the cosine is $1/2$ and the sine is $\sqrt{3}/2$. So the secant is 2 and the tangent is $\sqrt{3}$.
          - title: Substitute them
            text: |
              Squaring the tangent removes its root.
              $$f'(\pi/3) = @{k}(2 \cdot 3 + 2^3) = @{14 * k}$$
        takeaway: A product of trigonometric functions needs the product rule like any other product.
      - id: quotient-from-graphs
        title: A quotient's derivative from two graphs
        skill: 5
        kind: chain
        variants:
          - {f0: 1, f2: 5, f6: 3, g0: 6, g4: 2, g6: 4, a: 1}
          - {f0: 2, f2: 6, f6: 2, g0: 5, g4: 1, g6: 3, a: 5}
          - {f0: 5, f2: 1, f6: 3, g0: 1, g4: 5, g6: 1, a: 1}
        let:
          fp: 'a < 2 ? (f2 - f0) / 2 : (f6 - f2) / 4'
          gp: 'a < 4 ? (g4 - g0) / 4 : (g6 - g4) / 2'
          F: f2 + fp * (a - 2)
          G: g4 + gp * (a - 4)
        prompt: |
          The graphs of $f$ and $g$ are made of line segments. If $h(x) = f(x)/g(x)$, what is $h'(@{a})$?
        figures:
          - alt: The graph of f joins (0, @{f0}), (2, @{f2}) and (6, @{f6}). The dashed graph of g joins (0, @{g0}), (4, @{g4}) and (6, @{g6}).
            plot: |
              x 0..6 "x" step=1
              y 0..7 "y" step=1
              axes height=190
              line 0,@{f0} 2,@{f2} 6,@{f6} "f" at=2
              line 0,@{g0} 4,@{g4} 6,@{g6} "g" dashed at=4
        choice:
          show: $@{frac(it)}$
          right: {value: (fp * G - F * gp) / G^2}
          wrong:
            - value: (F * gp - fp * G) / G^2
              why: That reverses the subtraction. The term with $f'$ comes first in the quotient rule.
            - value: fp / gp
              why: That divides the two slopes. The derivative of a quotient also depends on the two heights.
            - value: (fp * G + F * gp) / G^2
              why: That adds the two terms on top, as in the product rule. The quotient rule subtracts.
        verify: 'f(t) = t < 2 ? f0 + (f2 - f0)*t/2 : f2 + (f6 - f2)*(t - 2)/4; g(t) = t < 4 ? g0 + (g4 - g0)*t/4 : g4 + (g6 - g4)*(t - 4)/2; near(answer, slope(h(t) = f(t)/g(t), a))'
        steps:
          - title: Read the two heights
            text: |
              The quotient rule needs values as well as slopes. Above $x = @{a}$, the graphs show $f(@{a}) = @{F}$ and $g(@{a}) = @{G}$.
          - title: Read the two slopes
            text: |
              On a segment, the derivative is the rise over the run between its ends.
              $$f'(@{a}) = \frac{@{a < 2 ? f2 - f0 : f6 - f2}}{@{a < 2 ? 2 : 4}} = @{fp}$$
              $$g'(@{a}) = \frac{@{a < 4 ? g4 - g0 : g6 - g4}}{@{a < 4 ? 4 : 2}} = @{gp}$$
          - title: Assemble the quotient rule
            text: |
              Put the four numbers into $(f'g - fg')/g^2$.
              $$\frac{(@{fp})(@{G}) - (@{F})(@{gp})}{@{G}^2} = @{frac(fp * G - F * gp, G^2)}$$
        takeaway: A graph supplies both things that the quotient rule needs, since heights are values and slopes are derivatives.
      - id: perpendicular-tangents
        title: Tangents perpendicular to a given line
        skill: 6
        kind: chain
        variants:
          - {p: -7, q: 1, m: 2, d: 2}
          - {p: -10, q: 2, m: 3, d: 2}
          - {p: -1, q: 3, m: 4, d: 1}
        prompt: |
          At which values of $x$ is the tangent to this curve perpendicular to the line $x + @{m}y = 5$?
          $$y = \frac{x @{signed(p)}}{x + @{q}}$$
        choice:
          right:
            value: '[-q - d, -q + d]'
            text: $@{-q - d}$ and $@{-q + d}$
          wrong:
            - value: '[-q + d]'
              text: $@{-q + d}$ only
              why: That takes only the positive square root. The equation also holds when $x + @{q} = -@{d}$.
            - value: '[q - d, q + d]'
              text: $@{q - d}$ and $@{q + d}$
              why: That adds @{q} when solving $x + @{q} = \pm @{d}$. It must be subtracted.
            - value: '[1000]'
              text: There are none
              why: That comes from a wrong sign, either by using the line's own slope $-1/@{m}$ or by reversing the quotient rule.
        verify: 'f(t) = (t + p)/(t + q); count(answer) == 2 and near(slope(f, answer[1])*(-1/m), -1) and near(slope(f, answer[2])*(-1/m), -1)'
        steps:
          - title: Find the slope that the tangent needs
            text: |
              Solving the line for $y$ shows that its slope is $-1/@{m}$. A perpendicular line has the negative reciprocal slope, @{m}.
          - title: Differentiate the curve
            text: |
              The top and bottom both have derivative 1, so the quotient rule gives
              $$\begin{aligned} y' &= \frac{(x + @{q}) - (x @{signed(p)})}{(x + @{q})^2} \\ &= \frac{@{q - p}}{(x + @{q})^2} \end{aligned}$$
          - title: Solve for the points with that slope
            text: |
              Setting $y' = @{m}$ gives $(x + @{q})^2 = @{d^2}$, so $x + @{q} = \pm @{d}$. The solutions are $x = @{-q - d}$ and $x = @{-q + d}$, one on each branch of the curve.
        takeaway: Turn a condition on a tangent's direction into a value for the derivative, then solve for every point that has it.
      - id: make-a-line-tangent
        title: A constant that makes a line tangent
        skill: 6
        kind: chain
        variants:
          - {m: 2, c: 18}
          - {m: 5, c: 20}
          - {m: 3, c: 48}
        let:
          a: c / m
        prompt: |
          For what value of the constant $k$ is the line $y = @{m}x + @{c}$ tangent to the curve $y = k\sqrt{x}$?
        choice:
          show: $@{it}$
          right: {value: 2 * m * sqrt(a)}
          wrong:
            - value: a
              why: That is the $x$-coordinate of the point of contact. It must go back into the slope condition to give $k$.
            - value: 2 * m
              why: That matches the slopes at $x = 1$, where the line and curve do not meet. The point of contact has to be found.
            - value: 2 * c
              why: That is the height of the point of contact, which is $k\sqrt{@{a}}$ and not $k$ itself.
        verify: 'gap(t) = m*t + c - answer*sqrt(t); abs(gap(argmin(gap, 0, 400))) < 1e-6'
        steps:
          - title: Match the slopes at an unknown point
            text: |
              Let the line touch the curve at $x = a$. The curve's slope there must be the line's.
              $$\frac{k}{2\sqrt{a}} = @{m}, \quad k = @{2 * m}\sqrt{a}$$
          - title: Match the heights there too
            text: |
              The point lies on both graphs, so $k\sqrt{a} = @{m}a + @{c}$. Replace $k$ using the slope condition.
              $$@{2 * m}a = @{m}a + @{c}, \quad a = @{a}$$
          - title: Return to the constant
            text: |
              With the point known, the slope condition fixes $k$.
              $$k = @{2 * m}\sqrt{@{a}} = @{2 * m * sqrt(a)}$$
              Both graphs then pass through $(@{a}, @{2 * c})$ with slope @{m}.
        takeaway: Tangency means equal heights and equal slopes at the same point, which is enough to find two unknowns.
