skills:
  - Judge stability from the closed-loop poles
  - Count unstable poles with a Routh array
  - Find the stable range of gain and the frequency at its edge
  - Use the final value theorem where it applies
  - Find a loop's type and its error constants
  - Work out the steady error for a step, ramp or parabola
lessons:
  - id: poles-and-routh
    title: Poles and the Routh Array
    cards:
      - title: Every pole must be on the left
        text: |
          A system is **stable** when all its poles have negative real parts, so that every natural motion dies away. One pole in the right half plane makes it **unstable**.

          Unrepeated poles on the imaginary axis, with the rest on the left, make it **marginally stable**. Its natural motion neither decays nor grows. A repeated pole there multiplies the motion by $t$, which is unstable.

          For a loop, what counts is the roots of the **characteristic equation** $1 + GH = 0$, not the poles of $G$.
      - title: Building a Routh array
        text: |
          Write alternate coefficients in two rows. Each later entry comes from the two rows above. If they start $a, b$ and $c, d$, the new row starts with $(cb - ad)/c$. For its next entry, take $b$ and $d$ from one column farther right.

          For $s^3 + 2s^2 + 3s + 10$:

          | Row | First | Second |
          |---|---|---|
          | $s^3$ | 1 | 3 |
          | $s^2$ | 2 | 10 |
          | $s^1$ | $-2$ | 0 |
          | $s^0$ | 10 | 0 |

          Each **sign change** down the first column is one right-half-plane root. Here there are two.
      - title: A row of zeros
        text: |
          A whole row of zeros means that some roots are placed symmetrically about the origin. They are the roots of the **auxiliary polynomial**, made from the row above with every other power of $s$.

          That polynomial is a factor of the original. For $s^3 + 2s^2 + 9s + 18$, the $s^1$ row vanishes and the row above gives $2s^2 + 18$. So two roots are $\pm j3$. Symmetric roots can also be real, such as $\pm 3$.
    problems:
      - id: natural-motions
        title: Four sets of poles in the long run
        skill: 1
        prompt: |
          Each expression is the denominator of a transfer function whose numerator is 1. Match it to the long-run behavior of the impulse response.
        match:
          - left: $(s + 1)(s^2 + 2s + 5)$
            right: Decays to zero
            why: Its poles, $-1$ and $-1 \pm j2$, are all on the left.
          - left: $(s + 1)(s^2 + 4)$
            right: Oscillates steadily
            why: The single pair at $\pm j2$ neither grows nor decays.
          - left: $(s^2 + 4)^2$
            right: Oscillates and grows
            why: The repeated pair at $\pm j2$ gives a term in $t\cos 2t$.
          - left: $s(s^2 + 2s + 5)$
            right: Ends at a nonzero constant
            why: The single pole at the origin holds its value after the others decay.
        steps:
          - title: Set aside the poles that decay
            text: |
              The factors $s + 1$ and $s^2 + 2s + 5$ have roots with a real part of $-1$. Their terms vanish, so a system with only those ends at zero.
          - title: Interpret the single poles on the axis
            text: |
              A factor $s$ leaves a constant, and a factor $s^2 + 4$ leaves a sinusoid of fixed size. Both systems are marginally stable.
          - title: Look for repeated poles on the axis
            text: |
              Squaring $s^2 + 4$ is like driving an undamped oscillator at its own frequency. The swing grows in proportion to $t$.
        takeaway: A system can be unstable with no right-half-plane pole, if a pole on the axis is repeated.
      - id: unstable-plant-in-loop
        title: Feedback around an unstable plant
        skill: 1
        variants:
          - {K: 10, a: 1, b: 4, key: st, res: 'Both coefficients are positive, so both roots have negative real parts. The loop is stable.'}
          - {K: 6, a: 2, b: 5, key: one, res: 'The product is negative, so the roots are real and of opposite signs. One is unstable.'}
          - {K: 13, a: 2, b: 2, key: mar, res: 'The sum is zero and the product is positive, so the roots are a pair on the imaginary axis.'}
          - {K: 20, a: 3, b: 1, key: two, res: 'The sum and the product are both positive, so both roots lie in the right half plane.'}
        prompt: |
          A unity negative feedback loop has the forward path
          $$G(s) = \frac{@{K}}{(s - @{a})(s + @{b})}$$
          Which describes the closed loop?
        choice:
          pick: key
          options:
            - id: st
              text: Stable, with both poles on the left
              value: '-2'
              why: A stable quadratic needs every coefficient positive, and $@{poly([1, b - a, K - a * b], "s")}$ fails that test.
            - id: mar
              text: Marginally stable, with both poles on the axis
              value: '0'
              why: An imaginary pair needs the term in $s$ to vanish, but its coefficient is $@{b - a}$.
            - id: one
              text: Unstable, with one pole on the right
              value: '9'
              why: That describes the plant. Closing the loop moves both poles.
            - id: two
              text: Unstable, with two poles on the right
              value: '20'
              why: Two such poles would have a positive sum, but these add up to $@{a - b}$.
        verify: 'r = re(polynomialRoot(K - a * b, b - a, 1)); w(u) = u > 1e-9 ? 10 : (u < -1e-9 ? -1 : 0); answer == w(r[1]) + w(r[2])'
        steps:
          - title: Form the characteristic polynomial
            text: |
              Clearing the fraction in $1 + G = 0$ adds the gain to the plant's denominator.
              $$\begin{aligned} &(s - @{a})(s + @{b}) + @{K} \\ &= @{poly([1, b - a, K - a * b], "s")} \end{aligned}$$
          - title: Read the sum and product of its roots
            text: |
              The sum is minus the coefficient of $s$, which gives $@{a - b}$. The product is the constant term, $@{K - a * b}$.
          - title: Place the roots
            text: |
              @{res}
        takeaway: The plant's poles do not decide a loop's stability, but the roots of its characteristic equation do.
      - id: routh-entry
        title: One entry of a Routh array
        skill: 2
        variants:
          - {a: 2, b: 7, c: 6, d: 8}
          - {a: 3, b: 6, c: 12, d: 10}
          - {a: 4, b: 7, c: 8, d: 5}
        let:
          b1: b - c / a
          c1: c - a * d / b1
        prompt: |
          Build the Routh array of this polynomial, without rescaling any row.
          $$@{poly([1, a, b, c, d], "s")}$$
          What is the first entry of the $s^1$ row?
        number:
          answer: c1
          slips:
            - value: -c1
              why: The cross products are in the wrong order. Start with the one that holds the first entry of the row just above.
            - value: c1 * b1
              why: The difference of cross products must still be divided by @{b1}, the first entry of the row above.
        verify: near(answer, det([[a, c, 0], [1, b, d], [0, a, c]]) / det([[a, c], [1, b]]))
        steps:
          - title: Deal the coefficients into two rows
            text: |
              The $s^4$ row takes the even powers, 1, @{b} and @{d}. The $s^3$ row takes the odd powers, @{a} and @{c}.
          - title: Work out the next row
            text: |
              Cross-multiply and divide by the first entry of the $s^3$ row.
              $$\frac{@{a} \times @{b} - 1 \times @{c}}{@{a}} = @{b1}$$
              The constant @{d} drops down beside it, so the $s^2$ row is @{b1} and @{d}.
          - title: Repeat with the two newest rows
            text: |
              Now the divisor is @{b1}.
              $$\frac{@{b1} \times @{c} - @{a} \times @{d}}{@{b1}} = @{c1}$$
              The column ends with @{d}, so the polynomial is @{c1 > 0 ? "stable" : "unstable"}.
        takeaway: Each Routh row is built from only the two rows just above it.
      - id: count-right-half-plane
        title: Counting unstable poles
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 5, c: 4, K: 9, n: 2}
          - {a: 3, b: 8, c: 9, K: 10, n: 0}
          - {a: 2, b: 6, c: 8, K: -3, n: 1}
        let:
          b1: b - c / a
          c1: c - a * K / b1
        prompt: |
          A unity negative feedback loop has
          $$G(s) = \frac{@{K}}{s(@{poly([1, a, b, c], "s")})}$$
          How many closed-loop poles lie in the right half plane?
        choice:
          pick: 'n == 0 ? "none" : (n == 1 ? "one" : "two")'
          shuffle: false
          options:
            - id: none
              text: None
              why: '@{n == 2 ? "Positive coefficients are not enough above second order. The first column still changes sign." : "A negative constant term always forces a positive real root."}'
            - id: one
              text: One
              why: '@{n == 2 ? "That counts the negative entries. Going into and out of one makes two sign changes." : "The pole at the origin belongs to the open loop, and feedback moves it to the left."}'
            - id: two
              text: Two
              why: '@{n == 1 ? "The negative entry is the last one, so the sign never changes back." : "That needs a negative entry, which appears only if the cross products are reversed."}'
            - id: four
              text: Four
              why: That is the total number of poles. They sum to $-@{a}$, so they cannot all be on the right.
        run:
          python: |
            co = [1, @{a}, @{b}, @{c}, @{K}]
            r = [(0.4 + 0.9j) ** k for k in range(4)]
            for _ in range(200):
                for k in range(4):
                    step = sum(v * r[k] ** (4 - m) for m, v in enumerate(co))
                    for m in range(4):
                        if m != k:
                            step /= r[k] - r[m]
                    r[k] -= step
            print(["none", "one", "two", "three", "four"][sum(z.real > 0 for z in r)])
        steps:
          - title: Write the closed loop's characteristic polynomial
            text: |
              Add the numerator of $G$ to its denominator.
              $$@{poly([1, a, b, c, K], "s")}$$
          - title: Work down the first column of the Routh array
            text: |
              It starts with 1 and @{a}, and ends with the constant term. The $s^2$ and $s^1$ entries are
              $$\frac{@{a} \times @{b} - @{c}}{@{a}} = @{b1}$$
              $$\frac{@{b1} \times @{c} - @{a} \times @{par(K)}}{@{b1}} = @{c1}$$
          - title: Count the changes of sign
            text: |
              The column reads $1, @{a}, @{b1}, @{c1}, @{K}$. It has @{plural(n, "sign change")}, so the loop has @{plural(n, "pole")} in the right half plane.
        takeaway: Count the sign changes in the first column, not the negative entries.
      - id: vanishing-row
        title: When a Routh row vanishes
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 5, q: 4, key: mar}
          - {a: 2, b: 10, q: -4, key: one}
          - {a: -2, b: 5, q: 9, key: two}
        prompt: |
          The Routh array of this characteristic polynomial has a row of zeros.
          $$@{poly([1, a, b + q, a * q, b * q], "s")}$$
          How many of its roots are in the left half plane, on the imaginary axis and in the right half plane?
        choice:
          pick: key
          options:
            - id: mar
              text: 2 left, 2 on the axis, 0 right
              value: '0'
              why: '@{key == "one" ? "A row of zeros does not always mean imaginary roots. This symmetric pair is real." : "The imaginary pair is there, but the remaining quadratic has a negative coefficient."}'
            - id: one
              text: 3 left, 0 on the axis, 1 right
              value: '1'
              why: That needs a real symmetric pair, but the auxiliary equation gives a negative $s^2$.
            - id: two
              text: 0 left, 2 on the axis, 2 right
              value: '2'
              why: The quadratic left after removing the symmetric pair has positive coefficients, so its roots are on the left.
            - id: st
              text: 4 left, 0 on the axis, 0 right
              value: '-1'
              why: Roots that are symmetric about the origin cannot both be in the left half plane.
        verify: 'r = re(concat(polynomialRoot(b, a, 1), polynomialRoot(q, 0, 1))); answer == count(filter(r, "x > 0.000001"))'
        steps:
          - title: Build the array as far as the zero row
            text: |
              The $s^2$ row is proportional to the row above it, so the $s^1$ row vanishes.

              | Row | First | Second | Third |
              |---|---|---|---|
              | $s^4$ | 1 | $@{b + q}$ | $@{b * q}$ |
              | $s^3$ | $@{a}$ | $@{a * q}$ | 0 |
              | $s^2$ | $@{b}$ | $@{b * q}$ | 0 |
          - title: Solve the auxiliary equation
            text: |
              The $s^2$ row gives $@{poly([b, 0, b * q], "s")} = 0$, so $s^2 = @{-q}$. These two roots are @{q > 0 ? "on the imaginary axis" : "real, with one on each side"}.
          - title: Divide out that factor
            text: |
              Dividing the polynomial by $@{poly([1, 0, q], "s")}$ leaves $@{poly([1, a, b], "s")}$. Its roots have a real part of $@{-a / 2}$, so both are on the @{a > 0 ? "left" : "right"}.
        takeaway: A row of zeros rules out stability, and the auxiliary polynomial shows where the symmetric roots are.
  - id: gain-limits-and-final-values
    title: Gain Limits and Final Values
    cards:
      - title: The edge of stability
        text: |
          For $s^3 + as^2 + bs + c$, the Routh test asks for positive coefficients and
          $$ab > c$$
          Leave the gain as a symbol, and each condition becomes a limit on it. When $ab = c$, the cubic factors as $(s + a)(s^2 + b)$, so the loop oscillates at $\sqrt b$ rad/s.

          Unity feedback around $K/[s(s + 1)^2]$ gives $s^3 + 2s^2 + s + K$. It is stable for $0 < K < 2$, and oscillates at 1 rad/s when $K = 2$.
      - title: The final value theorem
        text: |
          A signal's final value can be read from its transform.
          $$y(\infty) = \lim_{s \to 0} sY(s)$$
          This holds **only if every pole of** $sY(s)$ **is in the left half plane**. Otherwise the limit may give a number although the signal never settles.

          A step of size $A$ is $A/s$, a unit ramp is $1/s^2$ and a unit impulse is 1. A unit step into $6/(s + 2)$ ends at 3. For $6/(s - 2)$ the limit is $-3$, but the output really grows without bound.
    problems:
      - id: final-value-of-ramp-response
        title: A steady output from a rising input
        skill: 4
        variants:
          - {k: 4, z: 3, a: 5, b: 8, r: 2}
          - {k: 6, z: 2, a: 4, b: 15, r: 5}
          - {k: 5, z: 4, a: 6, b: 25, r: 3}
        prompt: |
          The ramp $u(t) = @{r}t$ is applied to this filter.
          $$G(s) = \frac{@{k}s(s + @{z})}{@{poly([1, a, b], "s")}}$$
          What value does the output approach?
        number:
          answer: r * k * z / b
          slips:
            - value: '0'
              why: That is the final value for a step. A ramp has one more factor of $1/s$, which cancels the zero at the origin.
            - value: k * z / b
              why: That is for a ramp of slope 1, and this one has a slope of @{r}.
        verify: 'v = ode(f(t, u) = [u[2], r * t - a * u[2] - b * u[1]], 0, [0, 0], 8); near(answer, k * (8 * r - a * v[2] - b * v[1] + z * v[2]), 0.001)'
        steps:
          - title: Write the transform of the output
            text: |
              The ramp is $@{r}/s^2$. One $s$ cancels with the filter's zero, and the theorem's own $s$ cancels the other.
              $$sY = \frac{@{r * k}(s + @{z})}{@{poly([1, a, b], "s")}}$$
          - title: Check that a final value exists
            text: |
              The remaining denominator is a quadratic with positive coefficients, so both poles are in the left half plane.
          - title: Let s go to zero
            text: |
              Only the constant terms survive.
              $$y(\infty) = \frac{@{r * k} \times @{z}}{@{b}} = @{r * k * z / b}$$
        takeaway: A zero at the origin differentiates, so it turns a ramp into a constant.
      - id: which-really-settles
        title: Four limits that look alike
        skill: 4
        kind: chain
        variants:
          - {n: 12, c: 6, good: [2, 5], edge: [2, 3], bad: [1, 4], neg: [4, -3]}
          - {n: 36, c: 12, good: [4, 5], edge: [3, 4], bad: [2, 5], neg: [5, -4]}
          - {n: 40, c: 10, good: [3, 6], edge: [5, 2], bad: [2, 3], neg: [6, -2]}
        prompt: |
          Each of these transfer functions equals @{n / c} at $s = 0$. Which one has a unit step response that really settles at @{n / c}?
        choice:
          show: '$\dfrac{@{n}}{@{poly([1, it[1], it[2], c], "s")}}$'
          right: {value: good}
          wrong:
            - value: edge
              why: Its middle coefficients multiply to exactly @{c}, so it has imaginary poles and oscillates for ever.
            - value: bad
              why: Its coefficients are positive, but the middle two multiply to less than @{c}, so it is unstable.
            - value: neg
              why: A negative coefficient means that not all of its poles are in the left half plane.
        verify: 'r = root(f(u) = u^3 + answer[1] * u^2 + answer[2] * u + c, -20, 0); -answer[1] - r < -0.0001'
        steps:
          - title: Recall when the final value theorem holds
            text: |
              For a unit step, $sY(s)$ is the transfer function itself. Its value at $s = 0$ is the final output only if all of its poles are on the left.
          - title: Screen the signs
            text: |
              A stable polynomial has coefficients of one sign. That removes $@{poly([1, neg[1], neg[2], c], "s")}$.
          - title: Test the other cubics
            text: |
              The product of the two middle coefficients must exceed the constant, @{c}. The products are @{prod(bad)}, @{prod(edge)} and @{prod(good)}, so only $@{poly([1, good[1], good[2], c], "s")}$ passes.
        takeaway: Check stability before trusting the final value theorem.
      - id: largest-stable-gain
        title: The gain limit with three lags
        skill: 3
        variants:
          - {p: 1, q: 2, r: 4}
          - {p: 1, q: 3, r: 5}
          - {p: 2, q: 3, r: 4}
        let:
          a: p + q + r
          b: p * q + q * r + p * r
          c: p * q * r
        prompt: |
          A unity negative feedback loop has the forward path
          $$\frac{K}{(s + @{p})(s + @{q})(s + @{r})}$$
          At what positive gain $K$ does it reach the edge of stability?
        number:
          answer: a * b - c
          slips:
            - value: a * b
              why: That is the limit on the whole constant term, which includes the plant's own @{c}.
            - value: (a * b - c) / c
              why: That is the DC loop gain at the limit, which is $K/@{c}$.
        verify: 'w = root(f(u) = atan(u / p) + atan(u / q) + atan(u / r) - pi, 0.1, 50); near(answer, hypot(w, p) * hypot(w, q) * hypot(w, r))'
        steps:
          - title: Expand the characteristic polynomial
            text: |
              Multiply out the three factors and add $K$.
              $$s^3 + @{a}s^2 + @{b}s + (@{c} + K)$$
          - title: Find the Routh entry that can change sign
            text: |
              For positive $K$, only the $s^1$ entry is in doubt.
              $$\frac{@{a} \times @{b} - (@{c} + K)}{@{a}}$$
          - title: Set that entry to zero
            text: |
              It is positive at low gain and vanishes when a pair of poles reaches the imaginary axis.
              $$K = @{a * b} - @{c} = @{a * b - c}$$
        takeaway: A cubic loses stability when its constant term reaches the product of its two middle coefficients.
      - id: frequency-at-the-limit
        title: The frequency of a sustained oscillation
        skill: 3
        kind: chain
        variants:
          - {p: 1, q: 2, z: 5}
          - {p: 1, q: 3, z: 6}
          - {p: 2, q: 3, z: 8}
        let:
          a: p + q
          b: p * q
          K: a * b / (z - a)
        prompt: |
          A unity negative feedback loop has
          $$G(s) = \frac{K(s + @{z})}{s(s + @{p})(s + @{q})}$$
          $K$ is raised from zero until the loop oscillates with constant amplitude. What is the angular frequency of that oscillation?
        number:
          answer: sqrt(b + K)
          decimals: 2
          unit: rad/s
          slips:
            - value: sqrt(b)
              why: That ignores the zero, which adds $K$ to the coefficient of $s$.
            - value: b + K
              why: That is $\omega^2$, from the auxiliary equation.
        verify: 'u = answer * i; abs(im((u + z) / (u * (u + p) * (u + q)))) < 1e-9'
        steps:
          - title: Collect the characteristic polynomial in powers of s
            text: |
              Because of the zero, $K$ appears in two coefficients.
              $$s^3 + @{a}s^2 + (@{b} + K)s + @{z}K$$
          - title: Find the gain that empties a Routh row
            text: |
              The $s^1$ row vanishes when $@{a}(@{b} + K) = @{z}K$.
              $$K = \frac{@{a * b}}{@{z} - @{a}} = @{K}$$
          - title: Solve the auxiliary equation
            text: |
              The row above gives $@{a}s^2 + @{z * K} = 0$, whose roots are $\pm j\omega$.
              $$\omega = \sqrt{\frac{@{z * K}}{@{a}}} \approx @{fix(sqrt(b + K), 2)}\ \text{rad/s}$$
        takeaway: Find the critical gain from the vanishing row, and the frequency from the row above it.
      - id: window-of-gain
        title: Stabilizing a plant with gain alone
        skill: 3
        kind: chain
        variants:
          - {p: 1, a: 6, b: 13}
          - {p: 1, a: 4, b: 8}
          - {p: 2, a: 6, b: 20}
        let:
          A: a - p
          B: b - a * p
          lo: b * p
        prompt: |
          For which gains is the unity negative feedback loop around this plant stable?
          $$G(s) = \frac{K}{(s - @{p})(@{poly([1, a, b], "s")})}$$
        choice:
          show: '$@{it[1]} < K < @{it[2]}$'
          right: {value: '[lo, lo + A * B]'}
          wrong:
            - value: '[0, lo + A * B]'
              why: At low gain the constant term is negative, because the plant's unstable pole has not yet crossed to the left.
            - value: '[lo, 1000]'
              text: 'Every $K > @{lo}$'
              why: That makes every coefficient positive, but a cubic must pass the product test too.
            - value: '[0, A * B]'
              why: That takes the constant term as $K$ alone, leaving out the plant's $-@{lo}$.
        verify: 'D(u) = (u - p) * (u^2 + a * u + b); w = root(f(v) = im(D(v * i)), 0.1, 20); near(answer[1], -D(0)) and near(answer[2], -re(D(w * i)))'
        steps:
          - title: Expand the closed-loop denominator
            text: |
              The unstable factor subtracts from each lower coefficient.
              $$s^3 + @{A}s^2 + @{B}s + (K - @{lo})$$
          - title: Make the last Routh entry positive
            text: |
              That entry is the constant term, so $K > @{lo}$. With less gain, a real pole stays in the right half plane.
          - title: Make the entry above it positive
            text: |
              This needs $@{A} \times @{B} > K - @{lo}$, or $K < @{lo + A * B}$. With more gain, a complex pair crosses to the right.
              $$@{lo} < K < @{lo + A * B}$$
        takeaway: An unstable plant sets a minimum gain, and extra lag can set a maximum as well.
  - id: steady-state-error
    title: Steady-State Error
    cards:
      - title: Type counts the integrators
        text: |
          In a unity feedback loop, the error $r - y$ has the transform $R/(1 + G)$. The loop's **type** is the number of poles of $G$ at the origin.

          The **error constants** $K_p$, $K_v$ and $K_a$ are the limits of $G$, $sG$ and $s^2G$ as $s \to 0$. For types 0, 1 and 2 in turn, one of them is finite and nonzero.

          So $G = 14/[s(s + 2)]$ is type 1, with $K_v = 7$.
      - title: The error for each input
        text: |
          If the closed loop is **stable**, these are its steady errors.

          | Input | Transform | Error |
          |---|---|---|
          | $A$ | $A/s$ | $A/(1 + K_p)$ |
          | $At$ | $A/s^2$ | $A/K_v$ |
          | $At^2/2$ | $A/s^3$ | $A/K_a$ |

          A type 1 loop with $K_v = 7$ follows a step exactly, trails the ramp $14t$ by 2, and falls ever farther behind a parabola. For a sum of inputs, add the errors.

          Given only the closed loop $T$, recover the forward path from $G = T/(1 - T)$.
    problems:
      - id: match-error-constants
        title: Four loops and their constants
        skill: 5
        prompt: |
          Each forward path is used with unity negative feedback. Match it to its finite, nonzero error constant.
        match:
          - left: $\dfrac{24}{(s + 2)(s + 3)}$
            right: $K_p = 4$
            why: It has no pole at the origin, so it is type 0.
          - left: $\dfrac{24}{s^2 + 6s}$
            right: $K_v = 4$
            why: The denominator is $s(s + 6)$, with just one integrator.
          - left: $\dfrac{24(s + 1)}{s^3 + 6s^2}$
            right: $K_a = 4$
            why: The denominator is $s^2(s + 6)$, with two integrators.
          - left: $\dfrac{24}{s(6s + 1)}$
            right: $K_v = 24$
            why: The factor $6s + 1$ tends to 1, not to 6.
        steps:
          - title: Factor out the powers of s
            text: |
              Type depends on the lowest power in the denominator, not the highest. So $s^2 + 6s$ and $s(6s + 1)$ give type 1, $s^3 + 6s^2$ gives type 2 and $(s + 2)(s + 3)$ gives type 0.
          - title: Name the constant for each type
            text: |
              Types 0, 1 and 2 have a finite, nonzero $K_p$, $K_v$ and $K_a$, in that order.
          - title: Set s to zero in what is left
            text: |
              With the integrators removed, three of the paths give $24/6 = 4$. The one with $6s + 1$ gives $24/1 = 24$.
        takeaway: A loop's type is its number of integrators, which is not the same as its order.
      - id: step-error
        title: The offset after a setpoint change
        skill: 6
        variants:
          - {k: 12, z: 3, p: 1, q: 4, A: 5}
          - {k: 10, z: 4, p: 2, q: 5, A: 6}
          - {k: 21, z: 4, p: 2, q: 6, A: 2}
        let:
          Kp: k * z / (p * q)
        prompt: |
          A unity negative feedback loop has
          $$G(s) = \frac{@{k}(s + @{z})}{(s + @{p})(s + @{q})}$$
          What steady error $r - y$ remains after a reference step of size @{A}?
        number:
          answer: A / (1 + Kp)
          decimals: 2
          slips:
            - value: A / Kp
              why: A step's error is divided by $1 + K_p$. Only the ramp and parabola use the constant alone.
            - value: A * Kp / (1 + Kp)
              why: That is the final output. The error is what it falls short by.
            - value: A / (1 + k)
              why: The DC gain includes the zero and the poles, not just the factor @{k}.
        verify: 'v = ode(f(t, u) = [u[2], A - k * (u[2] + z * u[1]) - (p + q) * u[2] - p * q * u[1]], 0, [0, 0], 6); near(answer, A - k * (v[2] + z * v[1]), 0.001)'
        steps:
          - title: Confirm that the loop settles
            text: |
              Its characteristic polynomial is $@{poly([1, p + q + k, p * q + k * z], "s")}$, a quadratic with positive coefficients.
          - title: Find the position constant
            text: |
              There is no integrator, so $G(0)$ is finite.
              $$K_p = \frac{@{k} \times @{z}}{@{p} \times @{q}} = @{Kp}$$
          - title: Share the step between output and error
            text: |
              The output is @{Kp} times the error, and the two add up to @{A}.
              $$e_{ss} = \frac{@{A}}{1 + @{Kp}} = @{fix(A / (1 + Kp), 2)}$$
        takeaway: A type 0 loop needs a standing error to hold its output away from zero.
      - id: accelerating-target
        title: Tracking an accelerating target
        skill: 6
        kind: chain
        variants:
          - {k: 40, z: 2, p: 8, a: 5, b: 4, c: 3}
          - {k: 50, z: 4, p: 10, a: 3, b: 6, c: 2}
          - {k: 32, z: 3, p: 12, a: 2, b: 7, c: 5}
        let:
          Ka: k * z / p
        prompt: |
          An antenna servo with unity negative feedback is stable and has
          $$G(s) = \frac{@{k}(s + @{z})}{s^2(s + @{p})}$$
          Its reference, in degrees, is $r = @{a} + @{b}t + @{c}t^2$. What is the steady error $r - y$?
        number:
          answer: 2 * c / Ka
          decimals: 2
          unit: degrees
          slips:
            - value: c / Ka
              why: The standard parabola is $t^2/2$, so $@{c}t^2$ has an acceleration of @{2 * c}.
            - value: 2 * c / k
              why: $K_a$ includes the zero and the pole as well as the factor @{k}.
        verify: 'u = 1e-7; near(answer, u * (a / u + b / u^2 + 2 * c / u^3) / (1 + k * (u + z) / (u^2 * (u + p))), 0.0001)'
        steps:
          - title: See which parts of the input leave an error
            text: |
              Two integrators make the loop type 2. It follows the constant and the ramp exactly, so only $@{c}t^2$ matters.
          - title: Find the acceleration constant
            text: |
              Remove the $s^2$ and let $s$ go to zero.
              $$K_a = \frac{@{k} \times @{z}}{@{p}} = @{Ka}\ \text{s}^{-2}$$
          - title: Divide the input's acceleration by it
            text: |
              Differentiating $@{c}t^2$ twice gives @{2 * c} degrees per second squared. In degrees,
              $$e_{ss} = \frac{@{2 * c}}{@{Ka}} = @{fix(2 * c / Ka, 2)}$$
        takeaway: A type 2 loop trails by the input's acceleration divided by its acceleration constant.
      - id: constant-from-closed-loop
        title: An error constant from the closed loop
        skill: 5
        kind: chain
        variants:
          - {n: 6, c: 20, a: 7, b: 10}
          - {n: 8, c: 24, a: 6, b: 11}
          - {n: 5, c: 30, a: 8, b: 20}
        prompt: |
          A system with unity negative feedback has the **closed-loop** transfer function
          $$T(s) = \frac{@{n}s + @{c}}{@{poly([1, a, b, c], "s")}}$$
          What is its velocity error constant $K_v$?
        number:
          answer: c / (b - n)
          unit: s⁻¹
          slips:
            - value: '0'
              why: That takes the limit of $sT$. Error constants are defined on the forward path $G$.
            - value: c / b
              why: Recovering $G$ subtracts the whole numerator from the denominator, including the term $@{n}s$.
        verify: near(1 / answer, -slope(T(u) = (n * u + c) / (u^3 + a * u^2 + b * u + c), 0), 0.0001)
        steps:
          - title: Recover the forward path
            text: |
              From $G = T/(1 - T)$, subtract the numerator from the denominator.
              $$G = \frac{@{n}s + @{c}}{@{poly([1, a, b - n, 0], "s")}}$$
          - title: Identify the type
            text: |
              The constant terms have canceled, so one factor of $s$ comes out of the denominator. The loop is type 1.
          - title: Take the limit that defines the constant
            text: |
              Multiplying by $s$ removes the integrator, and then $s = 0$ leaves
              $$K_v = \frac{@{c}}{@{b - n}} = @{c / (b - n)}\ \text{s}^{-1}$$
        takeaway: Type and error constants belong to the open loop, so undo the feedback before reading them.
      - id: best-ramp-error
        title: Accuracy within a safety margin
        skill: 6
        kind: chain
        variants:
          - {p: 2, q: 8, v: 3, m: 2}
          - {p: 3, q: 5, v: 2, m: 3}
          - {p: 4, q: 16, v: 6, m: 4}
        let:
          Ku: p * q * (p + q)
          Kv: (p + q) / m
        prompt: |
          A slide is positioned by a unity negative feedback loop with
          $$G(s) = \frac{K}{s(s + @{p})(s + @{q})}$$
          For safety, $K$ may be at most $1/@{m}$ of the gain at the edge of stability. What is the smallest steady error with which it can follow a ramp of @{v} mm/s?
        number:
          answer: v / Kv
          decimals: 2
          unit: mm
          slips:
            - value: v / (p + q)
              why: That uses the critical gain itself, at which the loop would never settle.
            - value: v * m / Ku
              why: That takes $K_v$ as $K$. It is $K$ divided by the product of the two nonzero poles.
        verify: 'k = v * p * q / answer; w = root(f(u) = atan(u / p) + atan(u / q) - pi / 2, 0.1, 50); near(m * k, w * hypot(w, p) * hypot(w, q))'
        steps:
          - title: Find the gain at the edge of stability
            text: |
              The characteristic polynomial is $s^3 + @{p + q}s^2 + @{p * q}s + K$. Its Routh limit is
              $$K = @{p + q} \times @{p * q} = @{Ku}$$
          - title: Find the best velocity constant allowed
            text: |
              More gain means less error, so use all of the permitted $@{Ku}/@{m} = @{Ku / m}$.
              $$K_v = \frac{@{Ku / m}}{@{p} \times @{q}} \approx @{fix(Kv, 3)}\ \text{s}^{-1}$$
          - title: Divide the ramp's slope by it
            text: |
              A type 1 loop trails a ramp by a fixed distance.
              $$e_{ss} = \frac{@{v}}{@{fix(Kv, 3)}} \approx @{fix(v / Kv, 2)}\ \text{mm}$$
        takeaway: Stability caps the gain, and so it limits the accuracy that gain alone can buy.
