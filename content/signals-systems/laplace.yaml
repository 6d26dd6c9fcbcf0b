skills:
  - Find a Laplace transform with its region of convergence
  - Use the shift and derivative properties
  - Invert a transform with partial fractions
  - Link poles and the region of convergence to causality and stability
  - Solve an initial-value problem by transform
  - Split a response into zero-input and zero-state parts
lessons:
  - id: transforms-and-regions
    title: Transforms and Their Regions
    cards:
      - title: A formula and a region
        text: |
          The two-sided **Laplace transform** weights a signal by $e^{-st}$, where $s = \sigma + j\omega$.
          $$X(s) = \int_{-\infty}^{\infty} x(t)\,e^{-st}\,dt$$
          It exists only in a **region of convergence** (ROC). Both $e^{pt}u(t)$ and $-e^{pt}u(-t)$ give $1/(s - p)$, which has a **pole** at $p$. The right-sided signal converges to the right of its pole, and the left-sided one to the left. A sum needs the overlap of the regions. The plot is for $e^{-2t}u(t)$.
        figures:
          - alt: In the s-plane, a cross marks a pole at −2, and everything to its right is shaded.
            plot: |
              x -4..3 "σ" step=1
              y -2..2 "ω" bare
              axes height=100 nogrid
              shade 2, -2 on=-2..3
              vline -2
              line -2.15,-0.25 -1.85,0.25 orange thick
              line -2.15,0.25 -1.85,-0.25 orange thick
              text 1.5,1 "ROC"
      - title: Build on a few pairs
        text: |
          For signals that switch on at time zero, a step gives $1/s$, $\cos bt$ gives $s/(s^2 + b^2)$, and $\sin bt$ gives $b/(s^2 + b^2)$.

          | Signal | Transform |
          |---|---|
          | $x(t - T)$ | $e^{-sT}X(s)$ |
          | $e^{-at}x(t)$ | $X(s + a)$ |
          | $x'(t)$ | $sX(s)$ |
          | $t\,x(t)$ | $-X'(s)$ |

          So the ramp $t\,u(t)$ gives $1/s^2$, and $te^{-t}u(t)$ gives $1/(s + 1)^2$. The delay rule applies only when **every** $t$ has become $t - T$, and $x'$ includes an impulse at each jump.
    problems:
      - id: four-regions
        title: Where four transforms converge
        skill: 1
        variants:
          - {a: 3}
          - {a: 5}
        prompt: |
          Match each signal to the region of convergence of its two-sided Laplace transform. Here $\sigma$ is the real part of $s$.
        match:
          - left: $e^{@{a}t}u(t)$
            right: $\sigma > @{a}$
            why: The weight must decay faster than the signal grows.
          - left: $e^{@{a}t}u(-t)$
            right: $\sigma < @{a}$
            why: It is left-sided, so it converges to the left of its pole.
          - left: $e^{-@{a}|t|}$
            right: $-@{a} < \sigma < @{a}$
            why: Each of its two tails sets one edge of a strip.
          - left: $e^{@{a}t}[u(t) - u(t - 1)]$
            right: Every $\sigma$
            why: A bounded signal of finite duration has no tail that could diverge.
        steps:
          - title: Look at the weighted tail of each one-sided signal
            text: |
              It has the size $e^{(@{a} - \sigma)t}$. That dies away in the future if $\sigma > @{a}$, and in the past if $\sigma < @{a}$.
          - title: Satisfy both tails of the two-sided signal
            text: |
              Its future is $e^{-@{a}t}$, which needs $\sigma > -@{a}$. Its past is $e^{@{a}t}$, which needs $\sigma < @{a}$.
          - title: Check the signal that is switched off
            text: |
              Its integral runs only from 0 to 1, so it is finite for any $s$.
        takeaway: A future tail sets the left edge of the region of convergence, and a past tail sets the right edge.
      - id: two-sided-transform
        title: A signal with two different tails
        skill: 1
        variants:
          - {A: 3, a: 2, B: 1, b: 4}
          - {A: 2, a: 3, B: 5, b: 2}
          - {A: 4, a: 5, B: 2, b: 3}
        prompt: |
          Consider the signal
          $$x(t) = @{A}e^{-@{a}t}u(t) + @{coef(B)}e^{@{b}t}u(-t)$$
          Its two-sided Laplace transform is $N(s)$ divided by $(s + @{a})(s - @{b})$. What are $N(s)$ and the range of $\sigma$, the real part of $s$?
        choice:
          show: '$@{poly([it[1], it[2]], "s")}$, for $-@{a} < \sigma < @{b}$'
          right: {value: '[A - B, -A * b - B * a, 0]'}
          wrong:
            - value: '[A + B, -A * b + B * a, 0]'
              why: That leaves out the minus sign in the transform of a left-sided exponential.
            - value: '[A - B, -A * b - B * a, b + 1]'
              text: '$@{poly([A - B, -A * b - B * a], "s")}$, for $\sigma > @{b}$'
              why: A region to the right of both poles belongs to a right-sided signal.
            - value: '[A + B, -A * b + B * a, b + 1]'
              text: '$@{poly([A + B, -A * b + B * a], "s")}$, for $\sigma > @{b}$'
              why: That reads $u(-t)$ as $u(t)$, and transforms a growing exponential.
        verify: 's = answer[3] + 0.5; near((answer[1] * s + answer[2]) / ((s + a) * (s - b)), integrate(f(t) = A * exp(-(a + s) * t), 0, 20) + integrate(g(t) = B * exp((b - s) * t), -20, 0))'
        steps:
          - title: Transform each side separately
            text: |
              The right-sided term gives $@{A}/(s + @{a})$. The left-sided integral ends at zero instead of starting there, so it gives $-@{B}/(s - @{b})$.
          - title: Find where both converge
            text: |
              The future tail needs $\sigma > -@{a}$, and the past tail needs $\sigma < @{b}$. That leaves the strip between the poles.
          - title: Combine the fractions
            text: |
              Over the common denominator,
              $$\begin{aligned} N(s) &= @{A}(s - @{b}) - @{coef(B)}(s + @{a}) \\ &= @{poly([A - B, -A * b - B * a], "s")} \end{aligned}$$
        takeaway: A left-sided exponential brings a minus sign and a region to the left of its pole.
      - id: late-ramp
        title: A ramp that is switched on late
        skill: 2
        variants:
          - {m: 3, T: 2}
          - {m: 2, T: 4}
          - {m: 5, T: 3}
        prompt: |
          What is the Laplace transform of $@{m}t\,u(t - @{T})$, where the real part of $s$ is positive?
        choice:
          show: '$e^{@{-it[3]}s}\,(@{poly([it[1], it[2]], "s")})/s^2$'
          right: {value: '[m * T, m, T]'}
          wrong:
            - value: '[0, m, T]'
              text: $@{m}e^{-@{T}s}/s^2$
              why: That is a ramp that starts from zero at time @{T}. This one jumps straight to @{m * T}.
            - value: '[-m * T, m, T]'
              why: That subtracts the step. Writing $t$ in terms of $t - @{T}$ means adding @{T} back.
            - value: '[m * T, m, -T]'
              why: A positive exponent is an advance, but this signal starts late.
        verify: near(exp(-answer[3]) * (answer[1] + answer[2]), integrate(f(t) = m * t * exp(-t), T, Infinity))
        steps:
          - title: Write everything in terms of the delayed time
            text: |
              The step is delayed but the ramp is not, so rewrite its factor.
              $$@{m}t = @{m}(t - @{T}) + @{m * T}$$
          - title: Transform the version that starts at time zero
            text: |
              That is $(@{m}t + @{m * T})\,u(t)$, a ramp on top of a step.
              $$\frac{@{m}}{s^2} + \frac{@{m * T}}{s} = \frac{@{m * T}s + @{m}}{s^2}$$
          - title: Apply the delay
            text: |
              Now the whole signal is shifted by @{T}, which multiplies this by $e^{-@{T}s}$.
        takeaway: Before using the delay rule, rewrite the whole signal as a function of the delayed time.
      - id: transform-of-a-drawn-pulse
        title: A drawn pulse by differentiation
        skill: 2
        kind: chain
        variants:
          - {H: 4, a: 2, b: 3}
          - {H: 3, a: 1, b: 4}
          - {H: 2, a: 1, b: 2}
        let:
          m: H / a
          D: m * (1 - exp(-a / 2)) / 0.5 - H * exp(-b / 2)
        prompt: |
          The pulse $x(t)$ is zero outside the part shown. What is its Laplace transform at $s = 0.5$?
        figures:
          - alt: The pulse rises steadily from the origin to @{H} at time @{a}, stays level until time @{b}, and drops to zero.
            plot: |
              x 0..5 "t" step=1
              y 0..5 "x(t)" step=1
              axes height=130
              line 0,0 @{a},@{H} @{b},@{H} @{b},0 5,0
        number:
          answer: 2 * D
          decimals: 2
          slips:
            - value: D
              why: That is the transform of the derivative. It must still be divided by $s$.
            - value: 4 * m * (1 - exp(-a / 2))
              why: That leaves out the drop, so the signal would stay at @{H} forever.
        verify: near(answer, integrate(f(t) = H * t / a * exp(-t / 2), 0, a) + integrate(g(t) = H * exp(-t / 2), a, b))
        steps:
          - title: Differentiate to get steps and an impulse
            text: |
              The derivative is a pulse of height @{m} from 0 to @{a}, plus $-@{H}\delta(t - @{b})$ for the drop.
          - title: Transform the derivative
            text: |
              The pulse is a step minus a delayed step, and differentiating multiplies a transform by $s$.
              $$sX = \frac{@{coef(m)}(1 - e^{@{coef(-a, "s")}})}{s} - @{H}e^{-@{b}s}$$
          - title: Evaluate and undo the derivative
            text: |
              At $s = 0.5$, the two terms are @{fix(2 * m * (1 - exp(-a / 2)), 4)} and @{fix(H * exp(-b / 2), 4)}.
              $$X = \frac{@{fix(2 * m * (1 - exp(-a / 2)), 4)} - @{fix(H * exp(-b / 2), 4)}}{0.5} \approx @{fix(2 * D, 2)}$$
        takeaway: Transform a piecewise-linear pulse by differentiating it, and then dividing by s.
      - id: growing-damped-sine
        title: Two properties in a row
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 2}
          - {a: 4, b: 5}
        prompt: |
          The signal $t\,e^{-@{a}t}\cos(@{b}t)\,u(t)$ has the Laplace transform
          $$\frac{N(s)}{(s^2 + @{2 * a}s + @{a^2 + b^2})^2}$$
          What is $N(s)$?
        choice:
          show: '$@{poly(it, "s")}$'
          right: {value: '[1, 2 * a, a^2 - b^2]'}
          wrong:
            - value: '[-1, -2 * a, b^2 - a^2]'
              why: Multiplying by time gives minus the derivative in $s$, and that sign is missing.
            - value: '[1, 0, -b^2]'
              why: That replaces $s$ with $s + @{a}$ in the denominator only.
            - value: '[0, 2 * b, 2 * a * b]'
              why: That starts from the transform of a sine, which has @{b} on top in place of $s$.
        verify: near(answer * [4, 2, 1] / (4 + 4 * a + a^2 + b^2)^2, integrate(f(t) = t * exp(-(a + 2) * t) * cos(b * t), 0, 15))
        steps:
          - title: Start from the innermost factor
            text: |
              The cosine alone transforms to $s/(s^2 + @{b^2})$. Leaving the decay until last keeps the derivative simple.
          - title: Multiply by time
            text: |
              Take minus the derivative, using the quotient rule.
              $$-\frac{s^2 + @{b^2} - 2s^2}{(s^2 + @{b^2})^2} = \frac{s^2 - @{b^2}}{(s^2 + @{b^2})^2}$$
          - title: Multiply by the decay
            text: |
              This replaces every $s$ with $s + @{a}$, which gives the stated denominator and
              $$\begin{aligned} N(s) &= (s + @{a})^2 - @{b^2} \\ &= @{poly([1, 2 * a, a^2 - b^2], "s")} \end{aligned}$$
        takeaway: A factor of time differentiates the transform, and an exponential factor shifts every s in it.
  - id: poles-and-inverses
    title: Poles and Inverses
    cards:
      - title: One term for each pole
        text: |
          To invert a ratio of polynomials whose top has the lower degree, split it into **partial fractions**. For a simple pole, cover its factor and evaluate the rest at that pole.
          $$\frac{2}{(s + 1)(s + 3)} = \frac{1}{s + 1} - \frac{1}{s + 3}$$
          A pole to the left of the ROC gives a right-sided term, so the causal inverse is $(e^{-t} - e^{-3t})u(t)$. A pole $p$ to the right of the ROC gives $-e^{pt}u(-t)$ times its coefficient.
      - title: Repeated and complex poles
        text: |
          A double pole needs two terms, one over $s + a$ and one over $(s + a)^2$. The second inverts to $te^{-at}$.

          For complex poles, complete the square and match these causal pairs.
          $$\frac{s + a}{(s + a)^2 + b^2} \leftrightarrow e^{-at}\cos bt$$
          $$\frac{b}{(s + a)^2 + b^2} \leftrightarrow e^{-at}\sin bt$$
          For example, $s^2 + 2s + 2$ is $(s + 1)^2 + 1$, so its reciprocal inverts to $e^{-t}\sin t$.
      - title: The region decides
        text: |
          A **transfer function** $H(s)$ is the transform of an impulse response. Suppose that it is a ratio of polynomials with common factors canceled, and with no higher degree on top.

          The system is **causal** if its ROC lies to the right of all the poles. It is **stable** if its ROC contains the imaginary axis. It can be both only if every pole has a negative real part. For $s^2 + bs + c$, that means $b > 0$ and $c > 0$.
    problems:
      - id: two-real-poles
        title: A causal inverse with two poles
        skill: 3
        variants:
          - {a: 2, b: 5, n1: 1, n0: 11}
          - {a: 3, b: 5, n1: 6, n0: 22}
          - {a: 2, b: 4, n1: 3, n0: 2}
        let:
          A: (n0 - n1 * a) / (b - a)
          B: (n0 - n1 * b) / (a - b)
        prompt: |
          A causal signal has this Laplace transform. What is the signal for $t > 0$?
          $$X(s) = \frac{@{poly([n1, n0], "s")}}{s^2 + @{a + b}s + @{a * b}}$$
        choice:
          show: '$@{frac(it[1])}e^{-@{a}t} @{signed(frac(it[2]))}e^{-@{b}t}$'
          right: {value: '[A, B]'}
          wrong:
            - value: '[B, A]'
              why: Each coefficient belongs to the factor that was covered, and these are swapped.
            - value: '[-A, -B]'
              why: That subtracts the poles in the wrong order in both denominators.
            - value: '[n0 - n1 * a, n0 - n1 * b]'
              why: That evaluates only the numerator at each pole. The other factor of the denominator counts too.
        verify: near(integrate(f(t) = (answer[1] * exp(-a * t) + answer[2] * exp(-b * t)) * exp(-t), 0, Infinity), (n1 + n0) / (1 + a + b + a * b))
        steps:
          - title: Factor the denominator
            text: |
              It is $(s + @{a})(s + @{b})$, so we look for
              $$X(s) = \frac{A}{s + @{a}} + \frac{B}{s + @{b}}$$
          - title: Evaluate the rest at each pole
            text: |
              Cover $s + @{a}$ and set $s = -@{a}$, then do the same for the other factor.
              $$A = \frac{@{n0} - @{n1 * a}}{@{b} - @{a}} = @{A}$$
              $$B = \frac{@{n0} - @{n1 * b}}{@{a} - @{b}} = @{B}$$
          - title: Invert each term
            text: |
              The signal is causal, so both are right-sided.
              $$x(t) = @{A}e^{-@{a}t} @{signed(B)}e^{-@{b}t}$$
        takeaway: Each simple pole gives an exponential, weighted by the rest of the transform at that pole.
      - id: three-regions
        title: One formula and three systems
        skill: 4
        variants:
          - {a: 3, b: 1}
          - {a: 1, b: 2}
        prompt: |
          The crosses mark the only poles of a rational transfer function with no finite zeros. Match each possible region of convergence to the system that it describes.
        figures:
          - alt: The s-plane has poles on the real axis at −@{a} and @{b}.
            plot: |
              x -4..3 "σ" step=1
              y -2..2 "ω" bare
              axes height=100 nogrid
              line @{-a - 0.12},-0.2 @{-a + 0.12},0.2 orange thick
              line @{-a - 0.12},0.2 @{-a + 0.12},-0.2 orange thick
              line @{b - 0.12},-0.2 @{b + 0.12},0.2 orange thick
              line @{b - 0.12},0.2 @{b + 0.12},-0.2 orange thick
        match:
          - left: $\sigma > @{b}$
            right: Causal, but unstable
            why: Both terms are right-sided, and the one from the pole at @{b} grows.
          - left: $-@{a} < \sigma < @{b}$
            right: Stable, but not causal
            why: The strip contains the imaginary axis, but makes one term left-sided.
          - left: $\sigma < -@{a}$
            right: Neither causal nor stable
            why: Both terms are left-sided, and the one from the pole at $-@{a}$ grows into the past.
        steps:
          - title: Find the region that makes every term right-sided
            text: |
              It must lie to the right of both poles, so only $\sigma > @{b}$ is causal.
          - title: Find the region where the response has a finite area
            text: |
              Stability means converging with no help from the weight, at $\sigma = 0$. Only the strip includes that line.
          - title: Compare the two requirements
            text: |
              The pole at @{b} lies between them, so no choice meets both. The region $\sigma < -@{a}$ meets neither.
        takeaway: A pole in the right half-plane forces a choice between causality and stability.
      - id: complex-poles
        title: The sine hidden in a ringing response
        skill: 3
        variants:
          - {a: 2, b: 3, n1: 4, n0: 23}
          - {a: 3, b: 4, n1: 2, n0: -6}
          - {a: 1, b: 5, n1: 3, n0: 13}
        prompt: |
          A causal signal has the Laplace transform
          $$\frac{@{poly([n1, n0], "s")}}{s^2 + @{2 * a}s + @{a^2 + b^2}}$$
          For $t > 0$, it equals $e^{-at}(A\cos bt + B\sin bt)$ with $b > 0$. What is $B$?
        number:
          answer: (n0 - n1 * a) / b
          slips:
            - value: n0 / b
              why: That gives the whole constant to the sine. The damped cosine needs $s + @{a}$ on top, and uses some of it.
            - value: n0 - n1 * a
              why: The sine's transform already has @{b} on top, so the remainder must be divided by @{b}.
        verify: near(integrate(f(t) = exp(-a * t) * (n1 * cos(b * t) + answer * sin(b * t)), 0, 20), n0 / (a^2 + b^2), 0.0001)
        steps:
          - title: Complete the square
            text: |
              The denominator is $(s + @{a})^2 + @{b}^2$, so $a = @{a}$ and $b = @{b}$.
          - title: Write the numerator with the same shift
            text: |
              $$@{poly([n1, n0], "s")} = @{n1}(s + @{a}) @{signed(n0 - n1 * a)}$$
              The bracketed part is the cosine, with $A = @{n1}$.
          - title: Match the remainder to a sine
            text: |
              A sine of weight $B$ puts $@{b}B$ on top.
              $$B = \frac{@{n0 - n1 * a}}{@{b}} = @{(n0 - n1 * a) / b}$$
        takeaway: After completing the square below, shift the numerator in the same way before reading off the sine.
      - id: stable-gain-range
        title: Settings that keep a system stable
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 15, c: 3}
          - {a: 3, b: 16, c: 2}
          - {a: 1, b: 24, c: 4}
        prompt: |
          A causal LTI system with input $x$ and output $y$ obeys
          $$y'' - @{coef(a)}y' + @{b}y = x + w$$
          A controller supplies $w = K(@{c}y - y')$. For which real $K$ is the system stable?
        choice:
          right:
            value: '[a, b / c]'
            text: $@{a} < K < @{b / c}$
          wrong:
            - value: '[a, 1000]'
              text: $K > @{a}$
              why: That makes the damping positive, but a large gain turns the constant term negative.
            - value: '[-1000, b / c]'
              text: $K < @{b / c}$
              why: That makes the product of the poles positive, but they could both be in the right half-plane.
            - value: '[-1000, a]'
              text: $K < @{a}$
              why: The coefficient of $s$ is minus the sum of the poles, so it must be positive, not negative.
        verify: 'top(K) = re((a - K + sqrt((K - a)^2 - 4 * (b - c * K))) / 2); everywhere(f(K) = (top(K) < -1e-9) == (K > answer[1] and K < answer[2]), -20, 20)'
        steps:
          - title: Collect all the output terms
            text: |
              Move the controller's terms to the left and transform. The transfer function is 1 over
              $$s^2 + (K - @{a})s + (@{b} - @{c}K)$$
          - title: State where the poles must lie
            text: |
              The system is causal, so both need negative real parts. Their sum must be negative and their product positive, which makes both brackets positive.
          - title: Solve the two inequalities
            text: |
              From $K - @{a} > 0$ we get $K > @{a}$. From $@{b} - @{c}K > 0$ we get $K < @{b / c}$. At either limit, a pole sits on the imaginary axis.
        takeaway: A causal second-order system is stable exactly when all its denominator coefficients have the same sign.
      - id: stable-inverse
        title: A stable response before time zero
        skill: 4
        kind: chain
        variants:
          - {K: 15, a: 3, b: 2, T: 0.5}
          - {K: 20, a: 4, b: 1, T: 0.5}
          - {K: 30, a: 2, b: 4, T: 0.25}
        let:
          R: K / (a + b)
        prompt: |
          An LTI system is known to be **stable**, and has
          $$H(s) = \frac{@{K}}{(s - p_1)(s - p_2)}$$
          The crosses mark its poles. What is its impulse response at $t = -@{T}$?
        figures:
          - alt: Two poles lie on the real axis of the s-plane, at −@{a} and at @{b}.
            plot: |
              x -5..5 "σ" step=1
              y -2..2 "ω" bare
              axes height=100 nogrid
              line @{-a - 0.17},-0.2 @{-a + 0.17},0.2 orange thick
              line @{-a - 0.17},0.2 @{-a + 0.17},-0.2 orange thick
              line @{b - 0.17},-0.2 @{b + 0.17},0.2 orange thick
              line @{b - 0.17},0.2 @{b + 0.17},-0.2 orange thick
        number:
          answer: -R * exp(-b * T)
          decimals: 2
          slips:
            - value: '0'
              why: That assumes causality, but with a pole at @{b} the causal version is unstable.
            - value: R * exp(-b * T)
              why: That leaves out the minus sign that comes with a left-sided term.
            - value: -R * exp(a * T)
              why: That uses the pole at $-@{a}$, whose term exists only for positive times.
        verify: near(answer, sumOf(f(n) = re(K / ((i * (n - 0.5) / 5 + a) * (i * (n - 0.5) / 5 - b)) * exp(-i * T * (n - 0.5) / 5)), 1, 4000) / (5 * pi), 0.001)
        steps:
          - title: Find the poles and choose the region
            text: |
              The denominator is $(s + @{a})(s - @{b})$. The ROC must include the imaginary axis, so it is the strip between $-@{a}$ and @{b}.
          - title: Split into partial fractions
            text: |
              The poles are @{a + b} apart, so
              $$H(s) = \frac{@{R}}{s - @{b}} - \frac{@{R}}{s + @{a}}$$
          - title: Keep the term that lives at negative times
            text: |
              The pole at @{b} is to the right of the strip, so it gives $-@{R}e^{@{coef(b, "t")}}u(-t)$.
              $$h(-@{T}) = -@{R}e^{-@{b * T}} \approx @{fix(-R * exp(-b * T), 2)}$$
        takeaway: In a stable system, poles in the right half-plane describe the response before time zero.
  - id: initial-conditions
    title: Solving with Initial Conditions
    cards:
      - title: Derivatives bring in the starting state
        text: |
          The **one-sided** transform starts just before zero, at $0^-$, so derivatives pick up the initial conditions.
          $$\begin{aligned} y' &\to sY - y(0^-) \\ y'' &\to s^2Y - s\,y(0^-) - y'(0^-) \end{aligned}$$
          Transform the equation, solve for $Y$, and invert. For $y' + y = 2u(t)$ with $y(0^-) = 5$, we get $sY - 5 + Y = 2/s$, so
          $$Y = \frac{5}{s + 1} + \frac{2}{s(s + 1)}$$
          This inverts to $y = 2 + 3e^{-t}$. An impulse at time zero transforms to 1.
      - title: Two causes, two parts
        text: |
          The **zero-input** response comes from the initial conditions alone. The **zero-state** response comes from the input alone, starting at rest. They add, and each scales only with its own cause.

          In the last example they are $5e^{-t}$ and $2 - 2e^{-t}$. Both contain the system's own decay, so this split differs from the one into a **transient**, $3e^{-t}$, and a **steady state**, 2.
        figures:
          - alt: The zero-input part decays from 5 toward 0, and the zero-state part rises from 0 toward 2. Their total falls from 5 toward 2.
            plot: |
              x 0..4 "t" step=1
              y 0..6 "y(t)" step=2
              axes height=120 legend
              fn 2 + 3*exp(-x) "Total"
              fn 5*exp(-x) "Zero-input" dashed
              fn 2 - 2*exp(-x) "Zero-state" dotted
    problems:
      - id: transform-with-conditions
        title: Where the initial conditions go
        skill: 5
        variants:
          - {b: 5, c: 6, y0: 2, v0: 3}
          - {b: 4, c: 13, y0: 3, v0: -2}
          - {b: 7, c: 10, y0: 4, v0: -5}
        prompt: |
          A system obeys $y'' + @{b}y' + @{c}y = 0$, with $y(0^-) = @{y0}$ and $y'(0^-) = @{v0}$. Its one-sided Laplace transform is
          $$Y(s) = \frac{N(s)}{s^2 + @{b}s + @{c}}$$
          What is $N(s)$?
        choice:
          show: '$@{poly(it, "s")}$'
          right: {value: '[y0, v0 + b * y0]'}
          wrong:
            - value: '[y0, v0]'
              why: That misses the initial value in the transform of the first derivative.
            - value: '[y0, v0 + y0]'
              why: The coefficient @{b} multiplies the initial value as well as $sY$.
            - value: '[v0, y0 + b * y0]'
              why: That swaps the conditions in the second derivative. It is the initial value that is multiplied by $s$.
        verify: 'r = ode(f(t, y) = [y[2], -b * y[2] - c * y[1], y[1] * exp(-2 * t)], 0, [y0, v0, 0], 8); near((2 * answer[1] + answer[2]) / (4 + 2 * b + c), r[3], 0.0001)'
        steps:
          - title: Transform each derivative with its conditions
            text: |
              The second derivative needs both starting values, and the first needs one.
              $$\begin{aligned} y'' &\to s^2Y - @{y0}s @{signed(-v0)} \\ @{b}y' &\to @{b}sY - @{b * y0} \end{aligned}$$
          - title: Gather the terms with the unknown
            text: |
              With $@{c}Y$, they make $(s^2 + @{b}s + @{c})Y$, which explains the denominator.
          - title: Move the rest to the other side
            text: |
              Their signs all change.
              $$@{y0}s @{signed(v0)} + @{b * y0} = @{poly([y0, v0 + b * y0], "s")}$$
        takeaway: Every derivative in the equation contributes initial conditions, scaled by its own coefficient.
      - id: four-parts
        title: Two ways to split one response
        skill: 6
        variants:
          - {a: 2, F: 3, y0: 7}
          - {a: 3, F: 5, y0: 2}
        prompt: |
          A system obeys $y' + @{a}y = x$. The input is $@{a * F}u(t)$, and $y(0^-) = @{y0}$. Match each part of the response for $t > 0$.
        match:
          - left: Zero-input
            right: $@{y0}e^{-@{a}t}$
            why: With no input, the initial value simply decays.
          - left: Zero-state
            right: $@{F} - @{F}e^{-@{a}t}$
            why: It starts from rest and climbs toward the final value.
          - left: Transient
            right: $@{y0 - F}e^{-@{a}t}$
            why: It collects the decaying terms from both causes.
          - left: Steady-state
            right: $@{F}$
            why: This is all that remains once the exponentials have gone.
        verify: near(ode(f(t, y) = a * F - a * y, 0, y0, 1), F + (y0 - F) * exp(-a)) and near(ode(g(t, y) = a * F - a * y, 0, 0, 1), F - F * exp(-a))
        steps:
          - title: Transform, keeping the two causes apart
            text: |
              From $sY - @{y0} + @{a}Y = @{a * F}/s$,
              $$Y = \frac{@{y0}}{s + @{a}} + \frac{@{a * F}}{s(s + @{a})}$$
          - title: Invert each cause's term
            text: |
              The initial value gives $@{y0}e^{-@{a}t}$. The input's term splits into $@{F}/s - @{F}/(s + @{a})$, which gives $@{F} - @{F}e^{-@{a}t}$.
          - title: Regroup by what lasts
            text: |
              The exponentials have a total weight of $@{y0} - @{F} = @{y0 - F}$ and die away. The constant @{F} stays.
        takeaway: The zero-state response has a transient of its own, so the transient is not the zero-input response.
      - id: driven-at-its-pole
        title: An input that matches the system's decay
        skill: 5
        variants:
          - {a: 2, K: 10, y0: 3, T: 0.5}
          - {a: 3, K: 20, y0: 2, T: 0.4}
          - {a: 0.5, K: 4, y0: 5, T: 3}
        prompt: |
          A system obeys this equation, with $y(0^-) = @{y0}$.
          $$y' + @{a}y = @{K}e^{-@{a}t}u(t)$$
          What is $y(@{T})$?
        number:
          answer: (y0 + K * T) * exp(-a * T)
          decimals: 2
          slips:
            - value: K * T * exp(-a * T)
              why: That starts from rest, leaving out the initial value.
            - value: (y0 + K) * exp(-a * T)
              why: That inverts a double pole as if it were simple. It brings a factor of $t$.
            - value: (K * T - y0) * exp(-a * T)
              why: The initial value is subtracted on the left of the equation, so it is added on the right.
        verify: near(answer, ode(f(t, y) = K * exp(-a * t) - a * y, 0, y0, T))
        steps:
          - title: Transform both sides
            text: |
              The derivative brings in the initial value.
              $$(s + @{a})Y - @{y0} = \frac{@{K}}{s + @{a}}$$
          - title: Solve for the transform
            text: |
              The input's pole lands on the system's pole and doubles it.
              $$Y = \frac{@{y0}}{s + @{a}} + \frac{@{K}}{(s + @{a})^2}$$
          - title: Invert and evaluate
            text: |
              This gives $y = (@{y0} + @{K}t)e^{-@{a}t}$.
              $$y(@{T}) = @{y0 + K * T}e^{-@{a * T}} \approx @{fix((y0 + K * T) * exp(-a * T), 2)}$$
        takeaway: Driving a system at its own pole multiplies the response by time.
      - id: derivative-of-the-input
        title: A response that jumps at the start
        skill: 5
        kind: chain
        variants:
          - {a: 2, p: 3, q: 8, y0: 6}
          - {a: 4, p: 5, q: 12, y0: 2}
          - {a: 3, p: 2, q: 21, y0: 3}
        let:
          F: q / a
        prompt: |
          The input to this system is the unit step, and $y(0^-) = @{y0}$.
          $$y' + @{a}y = @{p}x' + @{q}x$$
          What is $y(t)$ for $t > 0$?
        choice:
          show: '$@{it[1]} @{it[2] < 0 ? "-" : "+"} @{coef(abs(it[2]))}e^{-@{a}t}$'
          right: {value: '[F, y0 + p - F]'}
          wrong:
            - value: '[F, y0 - F]'
              why: That keeps the output continuous at zero, but the step's derivative is an impulse that makes it jump.
            - value: '[F, p - F]'
              why: That is the response from rest, without the initial value.
            - value: '[F, y0 + p]'
              why: That uses the value just after zero as the exponential's weight. The constant supplies @{F} of it.
        verify: 'start = ode(f(t, y) = p * 1e6 + q * t * 1e6 - a * y, 0, y0, 1e-6); near(answer[1] + answer[2] * exp(-a * 0.3), ode(g(t, y) = q - a * y, 0, start, 0.3), 0.0001)'
        steps:
          - title: Transform the input side with care
            text: |
              The step is zero just before time zero, so $x'$ transforms to $s \cdot (1/s) = 1$.
              $$(s + @{a})Y - @{y0} = @{p} + \frac{@{q}}{s}$$
          - title: Solve and split
            text: |
              Evaluating at the poles 0 and $-@{a}$ gives the two weights.
              $$\frac{@{y0 + p}s + @{q}}{s(s + @{a})} = \frac{@{F}}{s} + \frac{@{y0 + p - F}}{s + @{a}}$$
          - title: Invert and check the start
            text: |
              $$y(t) = @{F} @{signed(y0 + p - F)}e^{-@{a}t}$$
              Just after zero this is @{y0 + p}. The impulse of area @{p} has lifted it from @{y0}.
        takeaway: Using conditions from just before zero lets the transform account for any jump automatically.
      - id: two-runs
        title: Predicting a third experiment
        skill: 6
        kind: chain
        variants:
          - {r1: 7, r2: 10, g: 2, m: 5}
          - {r1: 5, r2: 12, g: 3, m: 4}
          - {r1: 9, r2: 11, g: 2, m: -3}
        let:
          zs: r2 - r1
          zi: 2 * r1 - r2
        prompt: |
          A system obeys a linear differential equation with constant coefficients. Two runs start from the same nonzero initial conditions.

          | Input | Output at 1 s |
          |---|---|
          | $x(t)$ | @{r1} |
          | $2x(t)$ | @{r2} |

          In a third run, every initial condition is multiplied by @{g}, and the input is $@{m}x(t)$. What is the output at 1 s?
        number:
          answer: g * zi + m * zs
          slips:
            - value: m * r1
              why: That scales the whole output with the input, including the part due to the initial conditions.
            - value: zi + m * zs
              why: That keeps the original initial conditions.
        verify: 'w = lusolve([[1, 1], [1, 2]], [g, m]); near(answer, w[1, 1] * r1 + w[2, 1] * r2)'
        steps:
          - title: Write each run as a sum of two parts
            text: |
              Let $P$ be the zero-input value and $Q$ the zero-state value for $x$. Doubling the input doubles only $Q$.
              $$\begin{aligned} P + Q &= @{r1} \\ P + 2Q &= @{r2} \end{aligned}$$
          - title: Separate them
            text: |
              Subtracting gives $Q = @{zs}$, and so $P = @{r1} - @{zs} = @{zi}$.
          - title: Scale each with its own cause
            text: |
              The initial conditions multiply $P$, and the input multiplies $Q$.
              $$(@{g})(@{zi}) + (@{m})(@{zs}) = @{g * zi + m * zs}$$
        takeaway: A system with stored energy is linear in its input and its initial state together, not in the input alone.
