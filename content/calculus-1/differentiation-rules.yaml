skills:
  - Differentiate powers and roots with the power rule
  - Differentiate sums of sines, cosines and exponentials
  - Use the product rule
  - Use the quotient rule
  - Find second and higher derivatives
  - Get velocity and acceleration from position
lessons:
  - id: term-by-term
    title: Term by Term
    cards:
      - title: The power rule
        text: |
          For any constant exponent $n$, bring the exponent down as a factor and lower it by one.
          $$\frac{d}{dx}x^n = nx^{n - 1}$$
          Sums are differentiated term by term. A constant factor stays, and a constant term has derivative zero.

          Rewrite roots and reciprocals as powers before you start, and split a fraction whose bottom is a single term. For example,
          $$f(x) = \frac{x^5 + 7}{x} = x^4 + 7x^{-1}$$
          $$f'(x) = 4x^3 - 7x^{-2}$$
      - title: Sine, cosine and the exponential
        text: |
          With $x$ in **radians**, as it always is in calculus,
          $$\begin{aligned} (\sin x)' &= \cos x \\ (\cos x)' &= -\sin x \\ (e^x)' &= e^x \end{aligned}$$
          The minus sign makes sense: just after zero the cosine is falling, while the sine is positive.

          The power rule does not apply to $e^x$, because there the variable is in the exponent. Its slope at every point equals its height.
      - title: Questions about tangents
        text: |
          Once you have a formula for the slope, a question about tangents becomes an equation. A **horizontal** tangent means $f'(x) = 0$.

          For $f(x) = e^x - 5x$, we solve $e^x - 5 = 0$ and get $x = \ln 5$.

          If the point of contact is unknown, call it $x = a$ and write the tangent there:
          $$y = f(a) + f'(a)(x - a)$$
          Any other point on that line then gives an equation for $a$.
    problems:
      - id: powers-in-disguise
        title: Roots and reciprocals
        skill: 1
        variants:
          - {k: 6}
          - {k: 10}
        prompt: |
          Match each function to its derivative, for $x > 0$.
        match:
          - left: $@{k}\sqrt{x}$
            right: $@{k / 2}x^{-1/2}$
            why: The exponent $1/2$ halves the coefficient and drops to $-1/2$.
          - left: $@{k}/\sqrt{x}$
            right: $-@{k / 2}x^{-3/2}$
            why: The exponent is $-1/2$, and lowering it by one gives $-3/2$.
          - left: $@{k / 2}/x$
            right: $-@{k / 2}x^{-2}$
            why: The exponent $-1$ flips the sign and drops to $-2$.
          - left: $@{k}x\sqrt{x}/3$
            right: $@{k / 2}x^{1/2}$
            why: The two factors combine into $x^{3/2}$, whose exponent drops to $1/2$.
        steps:
          - title: Write each function as a single power
            text: |
              A square root is the power $1/2$, and dividing by a power makes its exponent negative.
              $$\begin{aligned} 1/\sqrt{x} &= x^{-1/2} \\ 1/x &= x^{-1} \\ x\sqrt{x} &= x^{3/2} \end{aligned}$$
          - title: Differentiate the positive powers
            text: |
              Multiply by the exponent, then subtract one from it.
              $$\begin{aligned} (@{k}x^{1/2})' &= @{k / 2}x^{-1/2} \\ (\tfrac{@{k}}{3}x^{3/2})' &= @{k / 2}x^{1/2} \end{aligned}$$
          - title: Differentiate the negative powers
            text: |
              Subtracting one takes a negative exponent farther from zero.
              $$\begin{aligned} (@{k}x^{-1/2})' &= -@{k / 2}x^{-3/2} \\ (@{k / 2}x^{-1})' &= -@{k / 2}x^{-2} \end{aligned}$$
              The minus signs fit, since both functions fall as $x$ grows.
        takeaway: Roots and reciprocals are powers, so one rule differentiates them all.
      - id: mixed-sum
        title: A sum with a look-alike term
        skill: 2
        variants:
          - {a: 4, b: 3, n: 3}
          - {a: 2, b: 7, n: 4}
          - {a: 6, b: 2, n: 5}
        prompt: |
          What is the derivative of this function?
          $$f(x) = @{a}e^x - @{b}\cos x + e^@{n}$$
        choice:
          right:
            value: '"a*exp(x) + b*sin(x)"'
            text: $@{a}e^x + @{b}\sin x$
          wrong:
            - value: '"a*exp(x) - b*sin(x)"'
              text: $@{a}e^x - @{b}\sin x$
              why: The derivative of $\cos x$ brings its own minus sign, which cancels the one in front of the @{b}.
            - value: '"a*exp(x) + b*sin(x) + n*exp(n - 1)"'
              text: $@{a}e^x + @{b}\sin x + @{n}e^@{n - 1}$
              why: That uses the power rule on $e^@{n}$. It holds no $x$, so it is a constant with derivative zero.
            - value: '"a*x*exp(x - 1) + b*sin(x)"'
              text: $@{a}xe^{x - 1} + @{b}\sin x$
              why: That uses the power rule on $e^x$. The rule is for a variable base with a fixed exponent, not the reverse.
        verify: sameFn(answer, d(x) = slope(f(t) = a*exp(t) - b*cos(t) + exp(n), x))
        steps:
          - title: See which terms depend on x
            text: |
              The last term looks like the first, but $e^@{n}$ is just a number, about @{fix(exp(n), 1)}. It lifts the graph without tilting it, so its derivative is zero.
          - title: Differentiate the exponential term
            text: |
              The function $e^x$ is its own derivative, and the factor @{a} stays. This term gives $@{a}e^x$.
          - title: Track the signs in the cosine term
            text: |
              The cosine differentiates to $-\sin x$, so two minus signs meet.
              $$\begin{aligned} f'(x) &= @{a}e^x - @{b}(-\sin x) \\ &= @{a}e^x + @{b}\sin x \end{aligned}$$
        takeaway: Before choosing a rule for a term, find where its $x$ is, and whether it has one at all.
      - id: split-the-fraction
        title: A sum divided by a root
        skill: 1
        variants:
          - {p: 3, q: 8, r: 2}
          - {p: 2, q: 54, r: 3}
          - {p: 5, q: 48, r: 2}
        let:
          A: 1.5 * p * r
          B: q / (2 * r^3)
        prompt: |
          Find $f'(@{r^2})$ for
          $$f(x) = \frac{@{p}x^2 + @{q}}{\sqrt{x}}$$
        number:
          answer: A - B
          slips:
            - value: A + B
              why: That loses the minus sign that comes down from the exponent $-1/2$.
            - value: A
              why: That treats the @{q} as a constant term. It is divided by $\sqrt{x}$, so it changes with $x$.
            - value: 4 * p * r^3
              why: That divides the derivative of the top by the derivative of the bottom, which is not the derivative of a fraction.
        verify: near(answer, slope(f(t) = (p*t^2 + q) / sqrt(t), r^2))
        steps:
          - title: Rewrite the fraction as a sum of powers
            text: |
              The bottom is the single power $x^{1/2}$, so divide it into each term by subtracting exponents.
              $$f(x) = @{p}x^{3/2} + @{q}x^{-1/2}$$
          - title: Use the power rule on each term
            text: |
              The factors that come down are $3/2$ and $-1/2$.
              $$f'(x) = @{1.5 * p}x^{1/2} - @{q / 2}x^{-3/2}$$
          - title: Evaluate the fractional powers
            text: |
              Take the root before the cube: $@{r^2}^{1/2} = @{r}$, so $@{r^2}^{3/2} = @{r^3}$.
              $$f'(@{r^2}) = @{1.5 * p} \cdot @{r} - \frac{@{q / 2}}{@{r^3}} = @{A - B}$$
        takeaway: When the bottom of a fraction is a single power, dividing it into each term leaves only the power rule to do.
      - id: level-spot-on-a-wave
        title: A level spot on a tilted wave
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 5}
          - {a: 2, b: 7}
          - {a: 5, b: 6}
        prompt: |
          Find the smallest positive $x$, in radians, at which the graph of $f(x) = @{a}x + @{b}\cos x$ has a horizontal tangent.
        number:
          answer: asin(a / b)
          decimals: 3
          slips:
            - value: pi + asin(a / b)
              why: That takes the derivative of $\cos x$ as $+\sin x$, which leads to a negative sine.
            - value: pi - asin(a / b)
              why: The tangent is horizontal there too, but the sine reaches the same value earlier, before $\pi/2$.
            - value: a / b
              why: That is the value of $\sin x$. The inverse sine is still needed to find the angle.
        verify: near(answer, argmax(f(t) = a*t + b*cos(t), 0, 2), 1e-4)
        steps:
          - title: Find a formula for the slope
            text: |
              The straight part contributes a steady @{a}, and the cosine contributes a negative sine.
              $$f'(x) = @{a} - @{b}\sin x$$
          - title: Set the slope to zero
            text: |
              The tangent is level when the wave falls exactly as fast as the line rises.
              $$\begin{aligned} @{b}\sin x &= @{a} \\ \sin x &= \tfrac{@{a}}{@{b}} \end{aligned}$$
          - title: Choose the earliest angle
            text: |
              The sine climbs from 0 to 1 between $x = 0$ and $\pi/2$, so it first has this value there. That is the angle the inverse sine gives.
              $$x = \arcsin\left(\frac{@{a}}{@{b}}\right) \approx @{fix(asin(a / b), 3)}$$
        takeaway: A horizontal tangent is a zero of the derivative, and a trigonometric derivative can have many.
      - id: tangent-through-origin
        title: A tangent through the origin
        skill: 1
        kind: chain
        variants:
          - {c: 16}
          - {c: 54}
          - {c: 128}
        let:
          a: round(cbrt(c / 2))
        prompt: |
          Exactly one tangent line to the curve $y = x^3 + @{c}$ passes through the origin. What is its slope?
        number:
          answer: 3 * a^2
          slips:
            - value: '0'
              why: That is the slope at $x = 0$. The origin is not on the curve, and the tangent at $(0, @{c})$ misses it.
            - value: a
              why: That is the $x$-coordinate of the point of contact. The slope is the derivative there.
            - value: a^3 + c
              why: That is the height of the point of contact, not the slope of the line to it.
        verify: gap(t) = t^3 + c - answer*t; abs(gap(argmin(gap, 0, 20))) < 1e-5
        steps:
          - title: Name the unknown point of contact
            text: |
              The origin is not on the curve, so the line touches somewhere else, say at $x = a$. The height there is $a^3 + @{c}$, and by the power rule the slope is $3a^2$.
          - title: Write the tangent at that point
            text: |
              Point-slope form gives one line for each choice of $a$.
              $$y = a^3 + @{c} + 3a^2(x - a)$$
          - title: Make it pass through the origin
            text: |
              Put $x = 0$ and $y = 0$, and solve for $a$.
              $$\begin{aligned} a^3 + @{c} - 3a^3 &= 0 \\ a^3 &= @{c / 2} \\ a &= @{a} \end{aligned}$$
          - title: Find the slope there
            text: |
              The derivative gives $3(@{a})^2 = @{3 * a^2}$. Rise over run from the origin to $(@{a}, @{a^3 + c})$ agrees, since $@{a^3 + c}/@{a} = @{3 * a^2}$.
        takeaway: For a tangent through a point off the curve, make the point of contact the unknown.
  - id: products-and-quotients
    title: Products and Quotients
    cards:
      - title: Each factor takes a turn
        text: |
          Think of $uv$ as a rectangle's area. When both sides grow a little, the area gains two strips, one for each side. The tiny corner vanishes in the limit. That gives the **product rule**:
          $$(uv)' = u'v + uv'$$
          Differentiate one factor at a time, leave the other alone, and add. For example,
          $$(e^x\sin x)' = e^x\sin x + e^x\cos x$$
          Simply multiplying the two derivatives does not work.
        figures:
          - alt: A rectangle of width u and height v gains a strip of area v Δu on its right and a strip of area u Δv on top.
            diagram: |
              height 140
              rect 0,0 6,3 "u" "" "" "v"
              rect 6,0 7.8,3 "v Δu" fill orange
              rect 0,3 6,4 "u Δv" fill green
              rect 6,3 7.8,4 dashed gray
              text 3,1.5 "uv"
      - title: The quotient rule
        text: |
          A growing top raises a positive fraction, but a growing bottom lowers it. So the **quotient rule** has a minus sign, and the order matters:
          $$\left(\frac{u}{v}\right)' = \frac{u'v - uv'}{v^2}$$
          Start with the derivative of the top, and keep each part in parentheses. For $f(x) = x/(x + 4)$,
          $$\begin{aligned} f'(x) &= \frac{(1)(x + 4) - (x)(1)}{(x + 4)^2} \\ &= \frac{4}{(x + 4)^2} \end{aligned}$$
      - title: Numbers are enough
        text: |
          To use either rule at one point, you need no formulas, just each part's value and rate there. A shrinking quantity has a negative rate.

          A rectangle is 10 cm wide and widening at 2 cm/s. It is 4 cm tall and getting shorter at 1 cm/s. Its area changes at
          $$(2)(4) + (10)(-1) = -2\ \text{cm}^2/\text{s}$$
          So the area is falling, even though the width grows faster than the height shrinks.
    problems:
      - id: power-times-cosine
        title: A power times a cosine
        skill: 3
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 6}
        prompt: |
          Differentiate $f(x) = x^@{n}\cos x$.
        choice:
          right:
            value: '"n*x^(n-1)*cos(x) - x^n*sin(x)"'
            text: $@{n}x^@{n - 1}\cos x - x^@{n}\sin x$
          wrong:
            - value: '"-n*x^(n-1)*sin(x)"'
              text: $-@{n}x^@{n - 1}\sin x$
              why: That multiplies the two derivatives. Each must instead be paired with the other factor unchanged.
            - value: '"n*x^(n-1)*cos(x) + x^n*sin(x)"'
              text: $@{n}x^@{n - 1}\cos x + x^@{n}\sin x$
              why: The product rule does add, but the second term holds the derivative of $\cos x$, which is $-\sin x$.
            - value: '"x^n*cos(x) - n*x^(n-1)*sin(x)"'
              text: $x^@{n}\cos x - @{n}x^@{n - 1}\sin x$
              why: That is $uv + u'v'$. Each term should contain exactly one derivative.
        verify: sameFn(answer, d(x) = slope(f(t) = t^n*cos(t), x), 0.5, 3)
        steps:
          - title: Differentiate each factor on its own
            text: |
              Both factors vary with $x$, so neither can be carried along as a constant. With $u = x^@{n}$ and $v = \cos x$,
              $$u' = @{n}x^@{n - 1}, \quad v' = -\sin x$$
          - title: Pair each derivative with the other factor
            text: |
              Each term measures the effect of one factor changing while the other holds still.
              $$\begin{aligned} u'v &= @{n}x^@{n - 1}\cos x \\ uv' &= -x^@{n}\sin x \end{aligned}$$
          - title: Add the two effects
            text: |
              The minus sign comes from the cosine's derivative, not from the rule.
              $$f'(x) = @{n}x^@{n - 1}\cos x - x^@{n}\sin x$$
        takeaway: The derivative of a product has two terms, each with exactly one factor differentiated.
      - id: slope-of-a-fraction
        title: The slope of a rational function
        skill: 4
        variants:
          - {p: 3, q: -1, c: 1, a: 2}
          - {p: 2, q: 5, c: 1, a: 3}
          - {p: 5, q: -2, c: 4, a: 1}
        let:
          u: p * a + q
          v: a^2 + c
          N: p * v - 2 * a * u
        prompt: |
          Find the slope of this curve at $x = @{a}$, as a decimal.
          $$y = \frac{@{poly([p, q])}}{x^2 + @{c}}$$
        number:
          answer: N / v^2
          slips:
            - value: -N / v^2
              why: That subtracts in the wrong order. The term with the derivative of the top comes first.
            - value: N / v
              why: That divides by the bottom, @{v}, without squaring it.
            - value: p / (2 * a)
              why: That is $u'/v'$. A fraction's rate also depends on the current sizes of its top and bottom.
        verify: near(answer, slope(f(t) = (p*t + q) / (t^2 + c), a))
        steps:
          - title: Differentiate the top and bottom separately
            text: |
              The bottom is a sum, so the fraction cannot be split into powers. Take $u = @{poly([p, q])}$ and $v = x^2 + @{c}$, so that $u' = @{p}$ and $v' = 2x$.
          - title: Evaluate the four pieces
            text: |
              Only one slope is wanted, so putting in $x = @{a}$ now saves algebra.
              $$u = @{u}, \quad u' = @{p}$$
              $$v = @{v}, \quad v' = @{2 * a}$$
          - title: Combine them with the quotient rule
            text: |
              The term with the bottom's derivative is the one subtracted.
              $$\begin{aligned} \frac{u'v - uv'}{v^2} &= \frac{(@{p})(@{v}) - (@{u})(@{2 * a})}{@{v}^2} \\ &= \frac{@{N}}{@{v^2}} = @{N / v^2} \end{aligned}$$
        takeaway: For a slope at one point, evaluate the four pieces before assembling the quotient rule.
      - id: derive-cotangent
        title: Deriving the slope of the cotangent
        skill: 4
        kind: chain
        prompt: |
          Arrange these moves into a derivation of the derivative of $\cot x$, each acting on the result of the one before.
        order:
          - text: Rewrite with sine and cosine
            why: The known derivatives are those of sine and cosine, so $\cot x$ must become $\cos x/\sin x$.
          - text: Apply the quotient rule
            why: The rule needs the top and bottom that the rewriting supplied.
          - text: Factor $-1$ out of two squared terms
            why: The terms $-\sin^2 x$ and $-\cos^2 x$ are produced by the quotient rule.
          - text: Replace $\sin^2 x + \cos^2 x$ with 1
            why: This sum appears once the minus sign has been taken outside.
        steps:
          - title: Express it through functions with known derivatives
            text: |
              Since $\cot x = \cos x/\sin x$, take $u = \cos x$ and $v = \sin x$. Then $u' = -\sin x$ and $v' = \cos x$.
          - title: Differentiate the fraction
            text: |
              In $u'v - uv'$, the first product is $-\sin^2 x$ and the second is $\cos^2 x$.
              $$(\cot x)' = \frac{-\sin^2 x - \cos^2 x}{\sin^2 x}$$
          - title: Simplify with an identity
            text: |
              The top is $-(\sin^2 x + \cos^2 x)$, which is $-1$ for every $x$. The reciprocal of sine is cosecant, so
              $$(\cot x)' = -\frac{1}{\sin^2 x} = -\csc^2 x$$
        takeaway: Every trigonometric derivative can be rebuilt from sine, cosine and the quotient rule.
      - id: value-of-stock
        title: Rising price and falling stock
        skill: 3
        kind: chain
        variants:
          - {P: 20, dp: 2, Q: 600, dq: 45}
          - {P: 50, dp: 3, Q: 400, dq: 30}
          - {P: 30, dp: 4, Q: 250, dq: 20}
        prompt: |
          A print sells for \$@{P}, and its price is rising at \$@{dp} per month. A gallery holds @{Q} copies, and its stock is falling at @{dq} copies per month.

          Treating both as changing smoothly, at what rate is the total value of the stock changing right now? Give a decrease as negative.
        number:
          answer: dp * Q - P * dq
          unit: $/month
          slips:
            - value: -dp * dq
              why: That multiplies the two rates. Each rate must be multiplied by the current size of the other quantity.
            - value: dp * Q + P * dq
              why: That counts the stock as growing. It is falling, so its rate is $-@{dq}$.
            - value: (P + dp) * (Q - dq) - P * Q
              why: That is the change over a whole month at these rates. The rate right now uses today's price and stock.
        verify: near(answer, slope(f(t) = (P + dp*t) * (Q - dq*t), 0))
        steps:
          - title: Write the value in terms of the two quantities
            text: |
              Total value is price times number of copies, $V = pn$. Both change with time, so the product rule applies.
              $$V' = p'n + pn'$$
          - title: Find the effect of each change
            text: |
              The higher price lifts the value of every copy held, while each copy that leaves takes its price with it. In dollars per month,
              $$\begin{aligned} p'n &= (@{dp})(@{Q}) = @{dp * Q} \\ pn' &= (@{P})(-@{dq}) = @{-P * dq} \end{aligned}$$
          - title: Combine the effects
            text: |
              The @{dp * Q > P * dq ? "rising price" : "falling stock"} has the larger effect.
              $$V' = @{dp * Q} - @{P * dq} = @{dp * Q - P * dq}$$
              The value is @{dp * Q > P * dq ? "rising" : "falling"} at @{money(abs(dp * Q - P * dq), 0)} per month.
        takeaway: When two factors pull opposite ways, the two terms of the product rule show which one wins.
      - id: recover-a-rate
        title: Working back from a quotient
        skill: 4
        kind: chain
        variants:
          - {a: 2, m: 3, c: -1}
          - {a: 3, m: -2, c: 10}
          - {a: 4, m: 2, c: -5}
        let:
          H: m * a + c
          F: a^2 * H
          D: 2 * a * H + a^2 * m
        prompt: |
          The function $f$ is differentiable, and $g(x) = f(x)/x^2$. The tangent line to the graph of $g$ at $x = @{a}$ is $y = @{poly([m, c])}$. Find $f'(@{a})$.
        number:
          answer: D
          slips:
            - value: a^2 * m
              why: That scales the slope of $g$ by @{a^2} and stops. The bottom $x^2$ changes too, which adds a term with $f(@{a})$.
            - value: 2 * a * H - a^2 * m
              why: That writes the top of the quotient rule in the wrong order. It starts with $f'(x)\,x^2$.
            - value: F
              why: That is $f(@{a})$. It is needed on the way, but the question asks for the derivative.
        verify: f(t) = a^2*(m*a + c) + answer*(t - a); near(slope(g(t) = f(t) / t^2, a), m)
        steps:
          - title: Read two facts from the tangent line
            text: |
              The line shares its slope and height with $g$ at the point of contact. So $g'(@{a}) = @{m}$ and
              $$g(@{a}) = @{m}(@{a}) @{signed(c)} = @{H}$$
          - title: Recover the value of f
            text: |
              The quotient rule will need $f(@{a})$ itself. Multiply $g$ by the bottom.
              $$f(@{a}) = @{a}^2 \cdot @{H} = @{F}$$
          - title: Differentiate the quotient
            text: |
              The top is $f$ and the bottom is $x^2$.
              $$g'(x) = \frac{f'(x)\,x^2 - f(x)\,2x}{x^4}$$
          - title: Solve for the one unknown
            text: |
              At $x = @{a}$ everything but $f'(@{a})$ is known. Multiply both sides by $@{a}^4 = @{a^4}$.
              $$\begin{aligned} @{a^2}f'(@{a}) - @{2 * a * F} &= @{m * a^4} \\ @{a^2}f'(@{a}) &= @{a^2 * D} \\ f'(@{a}) &= @{D} \end{aligned}$$
          - title: Check with the product rule
            text: |
              Since $f(x) = x^2 g(x)$, we also have $f' = 2xg + x^2 g'$, and
              $$(@{2 * a})(@{H}) + (@{a^2})(@{m}) = @{D}$$
        takeaway: A differentiation rule is an equation, so it can be solved for any one piece that is missing.
      - id: exponential-product-turns
        title: Level tangents of an exponential product
        skill: 3
        kind: chain
        variants:
          - {c: 3}
          - {c: 8}
          - {c: 15}
        let:
          p: -1 - sqrt(1 + c)
          q: -1 + sqrt(1 + c)
        prompt: |
          At which values of $x$ does the graph of $f(x) = (x^2 - @{c})e^x$ have a horizontal tangent?
        choice:
          show: '$x = @{it[1]}$ and $x = @{it[2]}$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[0, 0]'
              text: $x = 0$ only
              why: That takes the derivative as $2xe^x$, the product of the derivatives. The term $(x^2 - @{c})e^x$ is missing.
            - value: '[-sqrt(c), sqrt(c)]'
              text: $x = -\sqrt{@{c}}$ and $x = \sqrt{@{c}}$
              why: Those are the zeros of $f$ itself, where the graph crosses the axis. A level tangent is a zero of $f'$.
            - value: '[-q, -p]'
              why: That comes from subtracting the two terms, as in the quotient rule. The product rule adds them.
            - value: '[-2, 0]'
              why: That drops the @{c} from both terms. It disappears only from the term in which $x^2 - @{c}$ is differentiated.
        verify: f(t) = (t^2 - c)*exp(t); abs(slope(f, answer[1])) < 1e-5 and abs(slope(f, answer[2])) < 1e-5
        steps:
          - title: Differentiate the product
            text: |
              The polynomial's derivative is $2x$, and $e^x$ is its own derivative.
              $$f'(x) = 2xe^x + (x^2 - @{c})e^x$$
          - title: Factor the derivative
            text: |
              Zeros are easiest to see in a product, and both terms hold $e^x$.
              $$\begin{aligned} f'(x) &= e^x(x^2 + 2x - @{c}) \\ &= e^x@{factor(p)}@{factor(q)} \end{aligned}$$
          - title: Decide which factors can be zero
            text: |
              An exponential is always positive, so only the other two factors can vanish. The tangent is horizontal at $x = @{p}$ and $x = @{q}$.
        takeaway: After the product rule, factor out the exponential, since it can never be zero.
  - id: higher-derivatives-motion
    title: Higher Derivatives and Motion
    cards:
      - title: Differentiate again
        text: |
          A derivative is a function, so it has its own derivative. This **second derivative**, $f''$, says how fast the slope is changing. After $f'''$ we write $f^{(4)}$, $f^{(5)}$ and so on.

          For a very high order, look for a pattern. A polynomial loses one degree each time: $x^3$ becomes $3x^2$, $6x$, 6 and then 0 forever. The sine goes around a cycle: $\cos x$, $-\sin x$, $-\cos x$ and back to $\sin x$.
      - title: Position, velocity, acceleration
        text: |
          If $s(t)$ is the position of an object on a line, its **velocity** is $v = s'$ and its **acceleration** is $a = v' = s''$.

          For $s = t^3 - 12t$, in meters and seconds,
          $$v = 3t^2 - 12, \quad a = 6t$$
          The object is **at rest** when $v = 0$, which happens at $t = 2$. Its acceleration then is $12\ \text{m/s}^2$, so it does not stay at rest.
      - title: Speeding up takes matching signs
        text: |
          The sign of $v$ gives the direction of motion, and **speed** is $|v|$. An object speeds up when $v$ and $a$ have the same sign, and slows down when their signs differ.

          For $s = t^3 - 12t$ at $t = 1$, we have $v = -9$ and $a = 6$. The object is moving backward, and the positive acceleration is pulling its velocity toward zero. It is slowing down.
    problems:
      - id: second-derivative-value
        title: A second derivative with a reciprocal
        skill: 5
        variants:
          - {p: 2, q: 8, a: -2}
          - {p: 4, q: 5, a: 1}
          - {p: 2, q: 27, a: 3}
        prompt: |
          Find $f''(@{a})$ for
          $$f(x) = @{p}x^3 + \frac{@{q}}{x}$$
        number:
          answer: 6 * p * a + 2 * q / a^3
          slips:
            - value: 3 * p * a^2 - q / a^2
              why: That is $f'(@{a})$. The formula for $f'$ must be differentiated once more.
            - value: 6 * p * a - 2 * q / a^3
              why: That leaves the reciprocal's term negative. The exponent $-2$ brings down a second minus sign.
            - value: '0'
              why: That substitutes @{a} into $f'$ and then differentiates a constant. Keep $x$ until both derivatives are taken.
        verify: near(answer, slope(f(t) = p*t^3 + q/t, a, 2), 1e-4)
        steps:
          - title: Find the first derivative as a formula
            text: |
              Writing the fraction as $@{q}x^{-1}$ lets the power rule handle it.
              $$f'(x) = @{3 * p}x^2 - @{q}x^{-2}$$
          - title: Differentiate that formula
            text: |
              The exponent $-2$ multiplies a negative coefficient, so the last term turns positive again.
              $$f''(x) = @{6 * p}x + @{2 * q}x^{-3}$$
          - title: Put in the point
            text: |
              No more differentiating is needed, so $x$ can now be fixed at @{a}.
              $$f''(@{a}) = @{6 * p}(@{a}) + \frac{@{2 * q}}{@{a}^3} = @{6 * p * a + 2 * q / a^3}$$
        takeaway: Finish all the differentiating before you substitute a number.
      - id: speeding-or-slowing
        title: Describing a motion at one instant
        skill: 6
        variants:
          - {b: -9, c: 15, T: 2, key: lf}
          - {b: -6, c: 5, T: 3, key: ls}
          - {b: -12, c: 36, T: 1, key: rs}
        let:
          v: 3 * T^2 + 2 * b * T + c
          A: 6 * T + 2 * b
        prompt: |
          A bead slides on a straight wire, with right as the positive direction. After $t$ seconds its position, in centimeters, is
          $$s(t) = @{poly([1, b, c, 0], "t")}$$
          What is it doing at $t = @{T}$?
        choice:
          pick: key
          options:
            - id: rf
              text: Moving right and speeding up
              value: '[1, 1]'
              why: That needs velocity and acceleration both positive. Here $v = @{v}$ and $a = @{A}$.
            - id: rs
              text: Moving right and slowing down
              value: '[1, -1]'
              why: Direction comes from the sign of the velocity, not of the position or acceleration. Here $v = @{v}$.
            - id: lf
              text: Moving left and speeding up
              value: '[-1, 1]'
              why: Speeding up needs $v$ and $a$ to share a sign, and the sign of $a$ alone cannot tell you. Here $v = @{v}$ and $a = @{A}$.
            - id: ls
              text: Moving left and slowing down
              value: '[-1, -1]'
              why: A negative acceleration slows only a rightward motion. Here $a = @{A}$ and $v = @{v}$.
        verify: s(t) = t^3 + b*t^2 + c*t; answer[1] == sign(s(T + 0.01) - s(T)) and answer[2] == sign(abs(s(T + 0.01) - s(T)) - abs(s(T) - s(T - 0.01)))
        steps:
          - title: Get the direction from the velocity
            text: |
              Velocity is the rate of change of position.
              $$\begin{aligned} v(t) &= @{poly([3, 2 * b, c], "t")} \\ v(@{T}) &= @{3 * T^2} @{signed(2 * b * T)} + @{c} = @{v} \end{aligned}$$
              At $@{v}$ cm/s, the bead is moving @{v > 0 ? "right" : "left"}.
          - title: Find how the velocity is changing
            text: |
              Differentiating again gives $a(t) = @{poly([6, 2 * b], "t")}$.
              $$a(@{T}) = @{6 * T} @{signed(2 * b)} = @{A}\ \text{cm/s}^2$$
          - title: Compare the two signs
            text: |
              The signs @{v * A > 0 ? "match" : "differ"}, so the acceleration pushes the velocity @{v * A > 0 ? "away from" : "toward"} zero. The bead is @{v * A > 0 ? "speeding up" : "slowing down"}.
        takeaway: An object speeds up when its velocity and acceleration share a sign, even if both are negative.
      - id: very-high-derivative
        title: A derivative of very high order
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 5, k: 9, n: 43}
          - {a: 4, b: 3, k: 12, n: 50}
          - {a: 7, b: 2, k: 20, n: 61}
        let:
          r: mod(n, 4)
          S: '[a, -b, -a, b, a, -b, -a, b]'
          C: '[b, a, -b, -a, b, a, -b, -a]'
        prompt: |
          What is the @{ordinal(n)} derivative of this function?
          $$f(x) = @{a}\sin x + @{b}\cos x + x^@{k}$$
        choice:
          show: '$@{lincomb(it, ["\sin x", "\cos x"])}$'
          right: {value: '[S[r + 1], C[r + 1]]'}
          wrong:
            - value: '[S[r], C[r]]'
              why: That is one derivative short, as happens if $f$ itself is counted as the first derivative.
            - value: '[S[r + 2], C[r + 2]]'
              why: That goes one derivative too far. After @{n - r} derivatives the wave is back at its start, with just @{r} to go.
            - value: '[S[r + 3], C[r + 3]]'
              why: Both signs are reversed, which is two places off in the cycle. A sign flips only when a cosine is differentiated.
        verify: 'near(answer, [a*cos(n*pi/2) - b*sin(n*pi/2), a*sin(n*pi/2) + b*cos(n*pi/2)])'
        steps:
          - title: See what becomes of the power
            text: |
              Each derivative lowers the degree of $x^@{k}$ by one. After @{k} of them it is a constant, and from then on it contributes zero. Since $@{n} > @{k}$, only the wave $g(x) = @{a}\sin x + @{b}\cos x$ matters.
          - title: Differentiate the wave until it repeats
            text: |
              Sine turns into cosine, and cosine into negative sine.
              $$\begin{aligned} g' &= -@{b}\sin x + @{a}\cos x \\ g'' &= -@{a}\sin x - @{b}\cos x \\ g''' &= @{b}\sin x - @{a}\cos x \\ g^{(4)} &= @{a}\sin x + @{b}\cos x \end{aligned}$$
          - title: Skip the complete cycles
            text: |
              Every four derivatives bring back $g$, and $@{n} = 4 \cdot @{(n - r) / 4} + @{r}$. So we need only the @{ordinal(r)} line of that list:
              $$f^{(@{n})}(x) = @{lincomb([S[r + 1], C[r + 1]], ["\sin x", "\cos x"])}$$
        takeaway: Repeated differentiation wipes out a polynomial and sends sine and cosine around a cycle of four.
      - id: acceleration-at-turn
        title: Acceleration at a turnaround
        skill: 6
        kind: chain
        variants:
          - {p: 1, q: 4, c: 3}
          - {p: 2, q: 3, c: 5}
          - {p: 1, q: 5, c: 8}
        prompt: |
          For $t \ge 0$ seconds, a camera on a straight rail is at the position, in centimeters,
          $$s(t) = @{poly([2, -3 * (p + q), 6 * p * q, c], "t")}$$
          What is its acceleration at the instant when it stops moving backward and starts moving forward? Forward is positive.
        number:
          answer: 6 * (q - p)
          unit: cm/s²
          slips:
            - value: 6 * (p - q)
              why: That is the acceleration at $t = @{p}$, where the camera switches from forward to backward.
            - value: '0'
              why: The velocity is zero at that instant, but it is changing from negative to positive, and here its rate of change is not zero.
            - value: q
              why: That is the time of the turnaround, in seconds. It still has to go into the acceleration.
        verify: s(t) = 2*t^3 - 3*(p + q)*t^2 + 6*p*q*t + c; near(answer, slope(s, argmin(s, p, 12), 2), 1e-3)
        steps:
          - title: Find when the camera is at rest
            text: |
              It can reverse only when its velocity is zero, so differentiate and factor.
              $$\begin{aligned} v(t) &= @{poly([6, -6 * (p + q), 6 * p * q], "t")} \\ &= 6@{factor(p, "t")}@{factor(q, "t")} \end{aligned}$$
          - title: Choose the right stop
            text: |
              Between $t = @{p}$ and $t = @{q}$ the factors have opposite signs, so the camera moves backward. After that both are positive. The switch from backward to forward is at $t = @{q}$.
          - title: Differentiate the velocity there
            text: |
              Acceleration is the velocity's rate of change, $a(t) = @{poly([12, -6 * (p + q)], "t")}$.
              $$a(@{q}) = @{12 * q} - @{6 * (p + q)} = @{6 * (q - p)}\ \text{cm/s}^2$$
              It is positive, as fits a velocity that is rising through zero.
        takeaway: Use the velocity to find when something happens, then put that time into the quantity you were asked for.
      - id: second-derivative-of-product
        title: Differentiating a product twice
        skill: 5
        kind: chain
        variants:
          - {F: [2, 3, -1], G: [5, 4, 6]}
          - {F: [4, -2, 3], G: [1, 5, 2]}
          - {F: [3, 4, 2], G: [6, -1, 5]}
        let:
          ends: F[3] * G[1] + F[1] * G[3]
          mid: F[2] * G[2]
        prompt: |
          The table describes two functions at $x = 1$.

          | | $f$ | $g$ |
          |---|---|---|
          | Value | $@{F[1]}$ | $@{G[1]}$ |
          | First derivative | $@{F[2]}$ | $@{G[2]}$ |
          | Second derivative | $@{F[3]}$ | $@{G[3]}$ |

          If $h(x) = f(x)\,g(x)$, what is $h''(1)$?
        number:
          answer: ends + 2 * mid
          slips:
            - value: ends
              why: That is $f''g + fg''$, the product rule with doubled primes. It misses the terms in which each factor is differentiated once.
            - value: ends + mid
              why: That counts $f'g'$ once. It comes from both $f'g$ and $fg'$, so it appears twice.
            - value: F[3] * G[3]
              why: That multiplies the second derivatives, but a product cannot be differentiated factor by factor.
        verify: near(answer, slope(h(t) = (F[1] + F[2]*t + F[3]*t^2/2) * (G[1] + G[2]*t + G[3]*t^2/2), 0, 2), 1e-4)
        steps:
          - title: Differentiate once, keeping the letters
            text: |
              Numbers put in now could not be differentiated again, so stay with functions.
              $$h' = f'g + fg'$$
          - title: Differentiate each new term
            text: |
              Both terms are products themselves, so each splits into two.
              $$\begin{aligned} (f'g)' &= f''g + f'g' \\ (fg')' &= f'g' + fg'' \end{aligned}$$
              Adding them gives
              $$h'' = f''g + 2f'g' + fg''$$
          - title: Read the values from the table
            text: |
              Each second derivative is paired with the other function's value.
              $$\begin{aligned} &(@{F[3]})(@{G[1]}) + 2(@{F[2]})(@{G[2]}) + (@{F[1]})(@{G[3]}) \\ &= @{F[3] * G[1]} @{signed(2 * mid)} @{signed(F[1] * G[3])} = @{ends + 2 * mid} \end{aligned}$$
        takeaway: The second derivative of a product has a doubled middle term, like the square of a sum.
