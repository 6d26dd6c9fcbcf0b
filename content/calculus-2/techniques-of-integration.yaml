skills:
  - Integrate a product by parts
  - Use integration by parts more than once
  - Integrate products of powers of trigonometric functions
  - Remove a square root with a trigonometric substitution
  - Integrate with partial fractions, including repeated and quadratic factors
  - Divide or complete the square before integrating a rational function
lessons:
  - id: by-parts
    title: Integration by Parts
    cards:
      - title: Trade one integral for another
        text: |
          Integrating the product rule gives
          $$\int u\,dv = uv - \int v\,du$$
          The trade is worthwhile when $u$ gets simpler on differentiating and $dv$ is easy to integrate. A logarithm is usually the best choice for $u$, and a power of $x$ the next best.

          For $\int x\sec^2 x\,dx$, take $u = x$ and $v = \tan x$.
          $$\begin{aligned} &x\tan x - \int \tan x\,dx \\ &= x\tan x + \ln|\cos x| + C \end{aligned}$$
          If there is no product in sight, try $dv = dx$, or substitute first.
      - title: Going around more than once
        text: |
          When every round looks alike, do one round with a general exponent. For $J_n = \int x^n e^x\,dx$, it gives the **reduction formula**
          $$J_n = x^n e^x - nJ_{n-1}$$
          Starting from $J_0 = e^x$, we get $J_1 = (x - 1)e^x$ and then $J_2 = (x^2 - 2x + 2)e^x$, each plus a constant.

          Sines and cosines never get simpler, but two rounds may bring back the original integral. Then treat it as an unknown and solve for it.
    problems:
      - id: log-over-square
        title: A logarithm over a square
        skill: 1
        variants:
          - {b: 3}
          - {b: 4}
          - {b: 5}
        prompt: |
          Evaluate
          $$\int_1^{@{b}} \frac{\ln x}{x^2}\,dx$$
        number:
          answer: 1 - (1 + log(b)) / b
          decimals: 3
          slips:
            - value: -log(b) / b - 1 + 1 / b
              why: That loses a sign. The minus in $v = -1/x$ and the minus in the parts formula make the new integral positive.
            - value: -(1 + log(b)) / b
              why: That takes the antiderivative to be zero at $x = 1$. Only its logarithmic term is.
        verify: 'near(answer, integrate(f(t) = log(t)/t^2, 1, b))'
        steps:
          - title: Choose the factor to differentiate
            text: |
              The logarithm turns into a power when differentiated, so take $u = \ln x$ and $dv = x^{-2}\,dx$.
              $$du = \frac{dx}{x}, \quad v = -\frac{1}{x}$$
          - title: Make the trade
            text: |
              Subtracting the integral of $-1/x^2$ is adding that of $1/x^2$.
              $$-\frac{\ln x}{x} + \int \frac{dx}{x^2} = -\frac{\ln x + 1}{x}$$
          - title: Use the limits
            text: |
              At $x = 1$ this antiderivative is $-1$, and that value is subtracted.
              $$1 - \frac{\ln(@{b}) + 1}{@{b}} \approx @{fix(1 - (1 + log(b)) / b, 3)}$$
        takeaway: With a logarithm times a power, differentiate the logarithm and integrate the power.
      - id: square-times-sine
        title: A square times a sine
        skill: 2
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          What is the value of this integral?
          $$\int_0^{\pi/@{k}} x^2\sin(@{k}x)\,dx$$
        choice:
          show: '$\dfrac{\pi^2 @{signed(it)}}{@{k^3}}$'
          right: {value: '-4'}
          wrong:
            - value: '4'
              why: That adds the last integral. The second round of parts subtracts it.
            - value: '-2'
              why: That drops the 2 from $du = 2x\,dx$ in the first round.
            - value: -4 * k
              why: That does not divide by @{k} when integrating the last sine.
        verify: 'near((pi^2 + answer)/k^3, integrate(f(t) = t^2*sin(k*t), 0, pi/k))'
        steps:
          - title: Lower the power of x
            text: |
              Take $u = x^2$ and $v = -\tfrac{1}{@{k}}\cos @{k}x$. Since $\cos\pi = -1$, the boundary term is positive.
              $$\frac{\pi^2}{@{k^3}} + \frac{2}{@{k}}\int_0^{\pi/@{k}} x\cos @{k}x\,dx$$
          - title: Lower it again
            text: |
              Now take $u = x$ and $v = \tfrac{1}{@{k}}\sin @{k}x$. This sine is zero at both limits, so only the subtracted integral is left.
              $$\frac{\pi^2}{@{k^3}} - \frac{2}{@{k^2}}\int_0^{\pi/@{k}} \sin @{k}x\,dx$$
          - title: Integrate the plain sine
            text: |
              Its antiderivative $-\tfrac{1}{@{k}}\cos @{k}x$ rises by $2/@{k}$ over this arch.
              $$\frac{\pi^2}{@{k^3}} - \frac{2}{@{k^2}} \cdot \frac{2}{@{k}} = \frac{\pi^2 - 4}{@{k^3}}$$
        takeaway: In a definite integral, evaluate each boundary term as it appears, since many of them vanish.
      - id: exponential-of-root
        title: The exponential of a square root
        skill: 1
        kind: chain
        variants:
          - {b: 3}
          - {b: 4}
          - {b: 5}
        prompt: |
          Find the exact value of $\displaystyle\int_0^{@{b^2}} e^{\sqrt{x}}\,dx$.
        choice:
          show: '$@{it[1]}e^{@{it[2]}} @{signed(it[3])}$'
          right: {value: '[2*b - 2, b, 2]'}
          wrong:
            - value: '[2*b^2 - 2, b^2, 2]'
              why: That keeps the limit @{b^2} after substituting. The new variable stops at @{b}.
            - value: '[2*b + 2, b, -2]'
              why: That adds the integral of $v\,du$, where parts subtracts it.
            - value: '[b - 1, b, 1]'
              why: That replaces $dx$ by $w\,dw$. From $x = w^2$, it is $2w\,dw$.
        verify: 'near(answer[1]*exp(answer[2]) + answer[3], integrate(f(t) = exp(sqrt(t)), 0, b^2), 1e-5)'
        steps:
          - title: Simplify the exponent
            text: |
              Let $w = \sqrt{x}$. Then $x = w^2$ and $dx = 2w\,dw$, which creates a product.
              $$\int_0^{@{b}} 2we^w\,dw$$
          - title: Integrate the product by parts
            text: |
              With $u = 2w$ and $v = e^w$,
              $$2we^w - \int 2e^w\,dw = 2(w - 1)e^w$$
          - title: Evaluate in the new variable
            text: |
              The antiderivative is $-2$ at $w = 0$.
              $$2(@{b - 1})e^@{b} - (-2) = @{2 * b - 2}e^@{b} + 2$$
        takeaway: A substitution need not finish an integral to be useful, since it may leave a product for parts.
      - id: powers-of-log
        title: A power of a logarithm
        skill: 2
        kind: chain
        variants:
          - {n: 4, p: 1, q: -2}
          - {n: 5, p: -2, q: 6}
          - {n: 6, p: 9, q: -24}
        let:
          P: 1 - (n - 1) * p
          Q: -(n - 1) * q
        prompt: |
          Let $I_n = \int_1^e (\ln x)^n\,dx$. Given that $I_@{n - 2} = @{lincomb([p, q], ["e", ""])}$, what is $I_@{n}$?
        choice:
          show: '$@{lincomb(it, ["e", ""])}$'
          right: {value: '[1 - n*P, -n*Q]'}
          wrong:
            - value: '[P, Q]'
              why: That is $I_@{n - 1}$. Each round of parts changes the exponent by only one.
            - value: '[1 + n*(1 + (n - 1)*p), n*(n - 1)*q]'
              why: That uses $I_n = e + nI_{n-1}$, but parts subtracts the new integral.
            - value: '[1 - n*(1 - n*p), n^2*q]'
              why: That uses the factor @{n} in both rounds. The round that gives $I_@{n - 1}$ has the factor @{n - 1}.
        verify: 'near(answer[1]*exp(1) + answer[2], integrate(f(t) = log(t)^n, 1, exp(1)), 1e-5)'
        steps:
          - title: Do one round with a general exponent
            text: |
              Take $u = (\ln x)^n$ and $v = x$. The $x$ cancels the $1/x$ in $du$, so $v\,du = n(\ln x)^{n-1}\,dx$. The boundary term $x(\ln x)^n$ goes from 0 to $e$.
              $$I_n = e - nI_{n-1}$$
          - title: Climb one step from the known value
            text: |
              With $n = @{n - 1}$,
              $$\begin{aligned} I_@{n - 1} &= e - @{n - 1}(@{lincomb([p, q], ["e", ""])}) \\ &= @{lincomb([P, Q], ["e", ""])} \end{aligned}$$
          - title: Climb once more
            text: |
              The factor in the formula is now @{n}.
              $$\begin{aligned} I_@{n} &= e - @{n}(@{lincomb([P, Q], ["e", ""])}) \\ &= @{lincomb([1 - n * P, -n * Q], ["e", ""])} \end{aligned}$$
              This is about @{fix((1 - n * P) * e - n * Q, 2)}, a sensible size for an integrand between 0 and 1.
        takeaway: A reduction formula does the calculus once and turns every later round into arithmetic.
      - id: cosine-of-log
        title: The cosine of a logarithm
        skill: 2
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 7}
        prompt: |
          For $x > 0$, an antiderivative of $\cos(@{k}\ln x)$ is
          $$Ax\cos(@{k}\ln x) + Bx\sin(@{k}\ln x)$$
          Find the constant $B$, as a decimal.
        number:
          answer: k / (1 + k^2)
          slips:
            - value: k
              why: That stops before solving for the integral, which has come back with the factor $-@{k^2}$.
            - value: 1 / (1 + k^2)
              why: That is $A$. The sine term also carries a factor of @{k} from the chain rule.
            - value: k / (1 - k^2)
              why: That brings the original integral back with a plus sign. The second round subtracts it.
        verify: 'F(t) = (1 - k*answer)*t*cos(k*log(t)) + answer*t*sin(k*log(t)); near(F(2) - F(1), integrate(f(t) = cos(k*log(t)), 1, 2), 1e-5)'
        steps:
          - title: Treat the integrand as a product with 1
            text: |
              Write $c = \cos(@{k}\ln x)$ and $s = \sin(@{k}\ln x)$, and call the integral $I$. With $u = c$ and $v = x$, we have $du = -(@{k}s/x)\,dx$, so the $x$ cancels.
              $$I = xc + @{k}\int s\,dx$$
          - title: Do the same with the sine
            text: |
              Now $u = s$ and $du = (@{k}c/x)\,dx$, which brings back the original integral.
              $$\int s\,dx = xs - @{k}I$$
          - title: Solve for the unknown integral
            text: |
              Substitute, and collect the terms in $I$ on the left.
              $$\begin{aligned} I &= xc + @{k}xs - @{k^2}I \\ @{1 + k^2}I &= xc + @{k}xs \end{aligned}$$
              So $B = @{k}/@{1 + k^2} = @{k / (1 + k^2)}$.
        takeaway: An integral that reappears with a coefficient other than 1 can be found by algebra.
  - id: trigonometric-methods
    title: Trigonometric Integrals and Substitutions
    cards:
      - title: Save a factor for du
        text: |
          Set aside one derivative, and convert the rest with $\sin^2 x + \cos^2 x = 1$ or $\sec^2 x = 1 + \tan^2 x$.

          | Power | Save | Let $u$ be |
          |---|---|---|
          | Odd cosine | $\cos x$ | $\sin x$ |
          | Odd sine | $\sin x$ | $\cos x$ |
          | Even secant | $\sec^2 x$ | $\tan x$ |
          | Odd tangent | $\sec x\tan x$ | $\sec x$ |

          For example, $\cos^3 x\,dx$ becomes $(1 - u^2)\,du$ with $u = \sin x$.
      - title: Halve even powers
        text: |
          When the powers of sine and cosine are both even, saving one factor would leave a square root. Lower the powers instead, at the cost of doubling the angle.
          $$\begin{aligned} \sin^2 x &= \tfrac12(1 - \cos 2x) \\ \cos^2 x &= \tfrac12(1 + \cos 2x) \end{aligned}$$
          For example, $\cos^2 3x = \tfrac12(1 + \cos 6x)$, which has the antiderivative $\tfrac12 x + \tfrac{1}{12}\sin 6x$. Higher even powers need the identities more than once.
      - title: Turn a root into one function
        text: |
          For $a > 0$ and an acute angle $\theta$, each substitution puts a perfect square under the root.

          | Under the root | Let $x$ be | The root is |
          |---|---|---|
          | $a^2 - x^2$ | $a\sin\theta$ | $a\cos\theta$ |
          | $a^2 + x^2$ | $a\tan\theta$ | $a\sec\theta$ |
          | $x^2 - a^2$ | $a\sec\theta$ | $a\tan\theta$ |

          Replace $dx$ and the limits too. With $x = \sin\theta$,
          $$\int_0^1 \sqrt{1 - x^2}\,dx = \int_0^{\pi/2} \cos^2\theta\,d\theta$$
          which is $\pi/4$. To get back from $\theta$ to $x$, draw a right triangle.
    problems:
      - id: trig-powers-to-polynomials
        title: Trigonometric powers as polynomials
        skill: 3
        variants:
          - {m: 2}
          - {m: 4}
        prompt: |
          With $u$ equal to $\sin x$, $\tan x$ or $\sec x$, each expression becomes a polynomial in $u$ times $du$. Match them.
        match:
          - left: $\sin^@{m} x\cos^3 x\,dx$
            right: $u^@{m}(1 - u^2)\,du$
            why: With $u = \sin x$, one cosine goes into $du$ and the other two make $1 - u^2$.
          - left: $\tan^@{m} x\sec^4 x\,dx$
            right: $u^@{m}(1 + u^2)\,du$
            why: With $u = \tan x$, two secants go into $du$ and the other two make $1 + u^2$.
          - left: $\tan^3 x\sec^@{m + 1} x\,dx$
            right: $u^@{m}(u^2 - 1)\,du$
            why: With $u = \sec x$, saving $\sec x\tan x$ leaves two tangents, which make $u^2 - 1$.
          - left: $\tan^@{m} x\sec^2 x\,dx$
            right: $u^@{m}\,du$
            why: With $u = \tan x$, both secants go into $du$ and nothing needs converting.
        steps:
          - title: Look for an odd power of the cosine
            text: |
              Saving $\cos x\,dx = du$ leaves an even power, which converts without a root.
              $$\cos^2 x = 1 - \sin^2 x = 1 - u^2$$
          - title: Look for even powers of the secant
            text: |
              Save $\sec^2 x\,dx = du$. That uses up a square entirely, and from a fourth power it leaves
              $$\sec^2 x = 1 + \tan^2 x = 1 + u^2$$
          - title: Handle the odd power of the tangent
            text: |
              Saving $\sec x\tan x\,dx = du$ leaves $\sec^@{m} x = u^@{m}$, together with
              $$\tan^2 x = \sec^2 x - 1 = u^2 - 1$$
        takeaway: Choose the substitution whose $du$ leaves an even power of the other function.
      - id: fourth-power-of-sine
        title: An even power of a sine
        skill: 3
        variants:
          - {k: 32}
          - {k: 16}
          - {k: 8}
        prompt: |
          Evaluate $\displaystyle\int_0^{\pi/4} @{k}\sin^4 x\,dx$.
        choice:
          show: '$@{pifrac(it[1])} @{signed(it[2])}$'
          right: {value: '[3*k/32, -k/4]'}
          wrong:
            - value: '[3*k/32, k/4]'
              why: That uses $1 + \cos 2x$ for the squared sine, which integrates $\cos^4 x$ instead.
            - value: '[3*k/32, -k/2]'
              why: That integrates $\cos 2x$ as $\sin 2x$, without dividing by 2.
            - value: '[3*k/16, -k/2]'
              why: That squares $1 - \cos 2x$ but not the $\tfrac12$ in front of it.
        verify: 'near(answer[1]*pi + answer[2], integrate(f(t) = k*sin(t)^4, 0, pi/4))'
        steps:
          - title: Lower the power
            text: |
              There is no cosine to save for a substitution, so square the identity $\sin^2 x = \tfrac12(1 - \cos 2x)$. The integrand becomes
              $$@{k / 4}(1 - 2\cos 2x + \cos^2 2x)$$
          - title: Lower the square that remains
            text: |
              Doubling the angle again, $\cos^2 2x = \tfrac12 + \tfrac12\cos 4x$.
              $$@{k / 4}\left(\tfrac32 - 2\cos 2x + \tfrac12\cos 4x\right)$$
          - title: Integrate term by term
            text: |
              At $\pi/4$, we have $\sin 2x = 1$ and $\sin 4x = 0$.
              $$\begin{aligned} &@{k / 4}\left[\frac{3x}{2} - \sin 2x + \frac{\sin 4x}{8}\right]_0^{\pi/4} \\ &= @{pifrac(3 * k, 32)} - @{k / 4} \end{aligned}$$
        takeaway: A fourth power of a sine or cosine needs the half-angle identity twice.
      - id: square-over-circle-root
        title: A square over a root of a difference
        skill: 4
        kind: chain
        variants:
          - {a: 4}
          - {a: 6}
          - {a: 10}
        let:
          V: a^2 * (pi / 12 - sqrt(3) / 8)
        prompt: |
          Find the value of
          $$\int_0^{@{a / 2}} \frac{x^2}{\sqrt{@{a^2} - x^2}}\,dx$$
        number:
          answer: V
          decimals: 3
          slips:
            - value: a^2 * (pi / 12 + sqrt(3) / 8)
              why: That uses the half-angle identity with a plus sign, which belongs to $\cos^2\theta$.
            - value: a^2 * (pi / 6 - sqrt(3) / 8)
              why: That takes $\pi/3$ as the upper limit. The sine equals $\tfrac12$ at $\pi/6$.
            - value: a * (log(3) / 2 - 0.5)
              why: That replaces $dx$ by $d\theta$ alone, leaving out the factor $@{a}\cos\theta$.
        verify: 'near(answer, integrate(f(t) = t^2/sqrt(a^2 - t^2), 0, a/2))'
        steps:
          - title: Choose a substitution that removes the root
            text: |
              A constant minus a square calls for $x = @{a}\sin\theta$. The root becomes $@{a}\cos\theta$, and $dx = @{a}\cos\theta\,d\theta$ cancels it.
          - title: Change the limits
            text: |
              At $x = @{a / 2}$ we have $\sin\theta = \tfrac12$, so $\theta = \pi/6$.
              $$\int_0^{\pi/6} @{a^2}\sin^2\theta\,d\theta$$
          - title: Lower the power and integrate
            text: |
              The integrand equals $@{a^2 / 2}(1 - \cos 2\theta)$.
              $$\begin{aligned} &@{a^2 / 2}\left[\theta - \frac{\sin 2\theta}{2}\right]_0^{\pi/6} \\ &= @{a^2 / 2}\left(\frac{\pi}{6} - \frac{\sqrt{3}}{4}\right) \approx @{fix(V, 3)} \end{aligned}$$
        takeaway: A trigonometric substitution changes three things, namely the integrand, the $dx$ and the limits.
      - id: three-halves-power-of-sum
        title: A fractional power of a sum of squares
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 4}
          - {a: 4, b: 3}
          - {a: 5, b: 12}
        let:
          c: sqrt(a^2 + b^2)
        prompt: |
          What is the exact value of this integral?
          $$\int_0^{@{b}} \frac{dx}{(x^2 + @{a^2})^{3/2}}$$
        choice:
          show: '$@{frac(it)}$'
          right: {value: b / (a^2 * c)}
          wrong:
            - value: b / (a^3 * c)
              why: That leaves the factor @{a} out of $dx = @{a}\sec^2\theta\,d\theta$.
            - value: b / a^3
              why: That uses $@{b}/@{a}$ for $\sin\theta$. That ratio is the tangent, and the sine needs the hypotenuse.
            - value: 2 / a - 2 / c
              why: That applies the power rule to $x^2 + @{a^2}$, which would need its derivative $2x$ on top.
        verify: 'near(answer, integrate(f(t) = (t^2 + a^2)^(-1.5), 0, b))'
        steps:
          - title: Make the sum of squares a single square
            text: |
              With $x = @{a}\tan\theta$, the sum is $@{a^2}\sec^2\theta$. The power $3/2$ cubes its square root.
              $$\int \frac{@{a}\sec^2\theta}{@{a^3}\sec^3\theta}\,d\theta$$
          - title: Cancel and integrate
            text: |
              One secant remains underneath, and its reciprocal is a cosine.
              $$\int \frac{\cos\theta}{@{a^2}}\,d\theta = \frac{\sin\theta}{@{a^2}}$$
          - title: Read the sine from a triangle
            text: |
              At the lower limit, $\theta = 0$. At the upper one, $\tan\theta = @{b}/@{a}$, so the hypotenuse is @{c}.
              $$\frac{1}{@{a^2}} \cdot \frac{@{b}}{@{c}} = @{frac(b, a^2 * c)}$$
            figures:
              - alt: A right triangle has the side @{a} next to θ, the side @{b} opposite it, and the hypotenuse @{c}.
                diagram: |
                  height 130
                  polygon 0,0 @{a},0 @{a},@{b} "@{a}" "@{b}" "@{c}"
                  rightangle 0,0 @{a},0 @{a},@{b}
                  angle @{a},0 0,0 @{a},@{b} "θ"
        takeaway: A right triangle converts one trigonometric value into any other, so the angle itself is seldom needed.
      - id: root-over-x
        title: A root divided by its variable
        skill: 4
        kind: chain
        variants:
          - {a: 3}
          - {a: 2}
          - {a: 6}
        prompt: |
          Evaluate
          $$\int_{@{a}}^{@{2 * a}} \frac{\sqrt{x^2 - @{a^2}}}{x}\,dx$$
        choice:
          show: '$@{surd(3, it[1])} @{it[2] > 0 ? "+" : "-"} @{pifrac(abs(it[2]))}$'
          right: {value: '[a, -a/3]'}
          wrong:
            - value: '[a, a/3]'
              why: That writes $\tan^2\theta$ as $\sec^2\theta + 1$. The 1 is subtracted.
            - value: '[a/3, -a/6]'
              why: That takes $\pi/6$ as the upper limit. A secant of 2 means a cosine of $\tfrac12$, at $\pi/3$.
            - value: '[1, -1/3]'
              why: That simplifies the root to $\tan\theta$, losing its factor @{a}.
        verify: 'near(answer[1]*sqrt(3) + answer[2]*pi, integrate(f(t) = sqrt(t^2 - a^2)/t, a, 2*a), 1e-4)'
        steps:
          - title: Match the root to an identity
            text: |
              A square minus a constant fits $\sec^2\theta - 1 = \tan^2\theta$. With $x = @{a}\sec\theta$, the root is $@{a}\tan\theta$, and
              $$\frac{dx}{x} = \frac{@{a}\sec\theta\tan\theta}{@{a}\sec\theta}\,d\theta = \tan\theta\,d\theta$$
          - title: Rewrite the integral and its limits
            text: |
              The secant runs from 1 to 2, so $\theta$ runs from 0 to $\pi/3$.
              $$@{a}\int_0^{\pi/3} \tan^2\theta\,d\theta$$
          - title: Use the identity in reverse
            text: |
              Written as $\sec^2\theta - 1$, the integrand has a known antiderivative.
              $$@{a}\Big[\tan\theta - \theta\Big]_0^{\pi/3} = @{a}\sqrt{3} - @{pifrac(a, 3)}$$
        takeaway: When the variable's square comes first in a difference, substitute a secant.
  - id: rational-functions
    title: Integrating Rational Functions
    cards:
      - title: Prepare the fraction
        text: |
          If the top's degree is at least the bottom's, **divide** first. For example,
          $$\frac{x^2}{x - 3} = x + 3 + \frac{9}{x - 3}$$
          If a quadratic denominator has no real zeros, **complete the square** and use
          $$\int \frac{du}{u^2 + a^2} = \frac{1}{a}\arctan\frac{u}{a} + C$$
          A term in $u$ on top is handled separately, since $u/(u^2 + a^2)$ has the antiderivative $\tfrac12\ln(u^2 + a^2)$.
      - title: Every factor gets its own fractions
        text: |
          Factor the denominator completely. A linear factor gets a constant on top. A quadratic with no real zeros gets $Bx + C$. A repeated factor gets one fraction for **each** power.
          $$\frac{4}{x(x^2 + 2)} = \frac{A}{x} + \frac{Bx + C}{x^2 + 2}$$
          Clear the denominators:
          $$4 = A(x^2 + 2) + (Bx + C)x$$
          Putting in $x = 0$ gives $A = 2$. Comparing the $x^2$ terms gives $B = -2$, and comparing the $x$ terms gives $C = 0$.
    problems:
      - id: shapes-of-decompositions
        title: The form of a decomposition
        skill: 5
        variants:
          - {a: 2}
          - {a: 3}
        prompt: |
          Match each denominator $Q$ to the standard partial fraction form of $(x + 1)/Q$, with as many constants as the degree of $Q$.
        match:
          - left: $x^2 - @{a}x$
            right: $\frac{A}{x} + \frac{B}{x - @{a}}$
            why: It has two different linear factors.
          - left: $x^3 - @{a^2}x$
            right: $\frac{A}{x} + \frac{B}{x - @{a}} + \frac{C}{x + @{a}}$
            why: The difference of squares $x^2 - @{a^2}$ factors further.
          - left: $x^3 - @{a}x^2$
            right: $\frac{A}{x} + \frac{B}{x^2} + \frac{C}{x - @{a}}$
            why: The factor $x$ is repeated, so both of its powers appear.
          - left: $x^3 + @{a^2}x$
            right: $\frac{A}{x} + \frac{Bx + C}{x^2 + @{a^2}}$
            why: A sum of squares has no real zeros, so it stays whole under a linear numerator.
        steps:
          - title: Factor each denominator as far as it goes
            text: |
              The quadratic is $x(x - @{a})$. The cubics are
              $$\begin{aligned} x^3 - @{a^2}x &= x(x - @{a})(x + @{a}) \\ x^3 - @{a}x^2 &= x^2(x - @{a}) \\ x^3 + @{a^2}x &= x(x^2 + @{a^2}) \end{aligned}$$
          - title: Give each linear factor its fractions
            text: |
              A factor that appears once gets one constant. The repeated factor in $x^2(x - @{a})$ gets a fraction over $x$ and another over $x^2$.
          - title: Treat the quadratic that will not factor
            text: |
              A numerator may have any degree below its denominator's, so $x^2 + @{a^2}$ needs $Bx + C$ on top.
        takeaway: The factors of the denominator alone decide the form of a proper fraction's decomposition.
      - id: cubic-over-linear
        title: A top-heavy fraction
        skill: 6
        variants:
          - {a: 2, c: 3}
          - {a: 2, c: 12}
          - {a: 3, c: 20}
        let:
          R: c - a^3
          P: 9 - 4.5 * a + 3 * a^2
        prompt: |
          Evaluate
          $$\int_0^3 \frac{x^3 + @{c}}{x + @{a}}\,dx$$
        number:
          answer: P + R * log((3 + a) / a)
          decimals: 2
          slips:
            - value: P
              why: That integrates the quotient but drops the remainder $@{R}$.
            - value: P + R * log(3 + a)
              why: That takes the logarithm to be zero at $x = 0$, where it is $\ln @{a}$.
        verify: 'near(answer, integrate(f(t) = (t^3 + c)/(t + a), 0, 3))'
        steps:
          - title: Compare the degrees of the top and bottom
            text: |
              The top's is higher, so divide. Since $(x + @{a})(@{poly([1, -a, a^2])})$ equals $x^3 + @{a^3}$, the remainder is $@{c} - @{a^3} = @{R}$. The integrand is
              $$@{poly([1, -a, a^2])} @{R > 0 ? "+" : "-"} \frac{@{abs(R)}}{x + @{a}}$$
          - title: Integrate the quotient
            text: |
              The power rule handles each term.
              $$\left[\frac{x^3}{3} - \frac{@{a}x^2}{2} + @{a^2}x\right]_0^3 = @{P}$$
          - title: Include the remainder
            text: |
              It integrates to $@{R}\ln(x + @{a})$, where $x + @{a}$ runs from @{a} to @{a + 3}.
              $$@{P} @{signed(R)}\ln\left(\frac{@{a + 3}}{@{a}}\right) \approx @{fix(P + R * log((3 + a) / a), 2)}$$
        takeaway: Long division splits a top-heavy fraction into a polynomial and a proper fraction.
      - id: quadratic-with-leading-four
        title: A quadratic with no real zeros
        skill: 6
        kind: chain
        variants:
          - {h: 1, a: 3}
          - {h: 3, a: 4}
          - {h: 1, a: 5}
        prompt: |
          Which is an antiderivative of this function?
          $$\frac{1}{@{poly([4, 4 * h, h^2 + a^2])}}$$
        choice:
          show: '$\frac{1}{@{it[1]}}\arctan\left(\frac{2x + @{h}}{@{it[2]}}\right)$'
          right: {value: '[2*a, a]'}
          wrong:
            - value: '[a, a]'
              why: That replaces $dx$ by $du$. With $u = 2x + @{h}$, it is $\tfrac12\,du$.
            - value: '[2, a]'
              why: That leaves out the factor $1/@{a}$ in front of the arctangent.
            - value: '[2*a^2, a^2]'
              why: That uses @{a^2} for $a$ in the arctangent formula, where it is $a^2$.
        verify: 'F(t) = atan((2*t + h)/answer[2])/answer[1]; near(F(2) - F(0), integrate(f(t) = 1/(4*t^2 + 4*h*t + h^2 + a^2), 0, 2))'
        steps:
          - title: Check whether the denominator factors
            text: |
              Its discriminant is $@{4 * h}^2 - 16(@{h^2 + a^2}) = @{-16 * a^2}$. That is negative, so there are no linear factors to split it into.
          - title: Complete the square
            text: |
              The terms $4x^2 + @{4 * h}x$ are the start of $(2x + @{h})^2$, which uses up @{h^2} of the constant. The denominator is
              $$(2x + @{h})^2 + @{a}^2$$
          - title: Substitute for the squared expression
            text: |
              Let $u = 2x + @{h}$, so that $dx = \tfrac12\,du$.
              $$\frac12\int \frac{du}{u^2 + @{a}^2} = \frac{1}{@{2 * a}}\arctan\frac{u}{@{a}} + C$$
        takeaway: A leading coefficient ends up inside the completed square, so it also changes $du$.
      - id: repeated-linear-factor
        title: A denominator with a squared factor
        skill: 5
        kind: chain
        variants:
          - {A: 2, C: 6}
          - {A: 3, C: 4}
          - {A: 5, C: 2}
        let:
          V: A * log(1.5) + C / 4
        prompt: |
          Find the value of
          $$\int_1^3 \frac{@{A + C}x + @{A}}{x(x + 1)^2}\,dx$$
        number:
          answer: V
          decimals: 3
          slips:
            - value: A * log(1.5) - C / 4
              why: That integrates $(x + 1)^{-2}$ as $1/(x + 1)$, without its minus sign.
            - value: A * log(1.5) + C * log(4)
              why: That integrates $1/(x + 1)^2$ to the logarithm of its denominator. Only a first power gives a logarithm.
        verify: 'near(answer, integrate(f(t) = ((A + C)*t + A)/(t*(t + 1)^2), 1, 3))'
        steps:
          - title: Write a fraction for each power of each factor
            text: |
              The squared factor needs two.
              $$\frac{A}{x} + \frac{B}{x + 1} + \frac{C}{(x + 1)^2}$$
              Over the common denominator, $@{A + C}x + @{A}$ must equal
              $$A(x + 1)^2 + Bx(x + 1) + Cx$$
          - title: Find the constants
            text: |
              At $x = 0$ we get $A = @{A}$. At $x = -1$ we get $-C = -@{C}$, so $C = @{C}$. There is no $x^2$ term, so $A + B = 0$ and $B = -@{A}$.
          - title: Integrate each piece
            text: |
              The first powers give logarithms, which combine. The square follows the power rule.
              $$F(x) = @{A}\ln\frac{x}{x + 1} - \frac{@{C}}{x + 1}$$
          - title: Evaluate between the limits
            text: |
              The fraction in the logarithm grows from $\tfrac12$ to $\tfrac34$, a factor of 1.5.
              $$@{A}\ln(1.5) - \frac{@{C}}{4} + \frac{@{C}}{2} \approx @{fix(V, 3)}$$
        takeaway: The higher powers of a repeated linear factor integrate to fractions, not logarithms.
      - id: linear-and-quadratic-factor
        title: A cubic denominator to factor
        skill: 5
        kind: chain
        variants:
          - {k: 8}
          - {k: 16}
          - {k: 12}
        let:
          A: k / 2
        prompt: |
          What is the value of this integral?
          $$\int_0^1 \frac{@{k}}{x^3 + x^2 + x + 1}\,dx$$
        choice:
          show: '$@{it[1]}\ln 2 + @{pifrac(it[2])}$'
          right: {value: '[k/4, k/8]'}
          wrong:
            - value: '[3*k/4, k/8]'
              why: That takes $B = A$. The $x^2$ terms must cancel, so $B = -A$.
            - value: '[k/2, k/8]'
              why: That puts only a constant over $x^2 + 1$, which loses the term $Bx$.
            - value: '[0, k/8]'
              text: $@{pifrac(k, 8)}$
              why: That integrates $x/(x^2 + 1)$ without the factor $\tfrac12$, so the logarithms seem to cancel.
        verify: 'near(answer[1]*log(2) + answer[2]*pi, integrate(f(t) = k/(t^3 + t^2 + t + 1), 0, 1))'
        steps:
          - title: Factor the denominator by grouping
            text: |
              It is $x^2(x + 1) + (x + 1)$, or $(x + 1)(x^2 + 1)$. The quadratic has no real zeros, so the form is
              $$\frac{A}{x + 1} + \frac{Bx + C}{x^2 + 1}$$
          - title: Find the three constants
            text: |
              Clearing the denominators, @{k} must equal
              $$A(x^2 + 1) + (Bx + C)(x + 1)$$
              At $x = -1$ this gives $A = @{A}$. The $x^2$ terms give $B = -@{A}$, and the constant terms give $C = @{k} - @{A} = @{A}$.
          - title: Split the quadratic's fraction and integrate
            text: |
              The part with $x$ on top gives half a logarithm, and the constant part gives an arctangent.
              $$\begin{aligned} &@{A}\ln(x + 1) - @{A / 2}\ln(x^2 + 1) \\ &\quad + @{A}\arctan x \end{aligned}$$
          - title: Evaluate at the limits
            text: |
              Every term is zero at 0. At 1, both logarithms are $\ln 2$ and the arctangent is $\pi/4$.
              $$@{k / 4}\ln 2 + @{pifrac(k, 8)}$$
        takeaway: A quadratic factor with no real zeros can contribute both a logarithm and an arctangent.
