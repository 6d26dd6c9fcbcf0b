skills:
  - Use the chain rule on a composite function
  - Combine the chain rule with other rules on values from a table or graph
  - Differentiate implicitly to find the slope of a curve
  - Find the slope of an inverse function at a point
  - Differentiate inverse trigonometric functions
  - Find second and higher derivatives, explicitly and implicitly
lessons:
  - id: chain-rule
    title: The Chain Rule
    cards:
      - title: One factor for each layer
        text: |
          To differentiate a composite, take the derivative of the outer function **at the inner function's output**, and multiply by the derivative of the inner function.
          $$(f(g(x)))' = f'(g(x))\,g'(x)$$
          With more layers, keep working inward. The function $e^{\sin(5x)}$ has an exponential, a sine and a multiple of $x$, so its derivative has three factors.
          $$e^{\sin(5x)} \cdot \cos(5x) \cdot 5$$
      - title: Chains with tables and graphs
        text: |
          Write the derivative in symbols before you look anything up. The symbols tell you which rows or points to read.

          Let $h(x) = xf(2x)$. The last operation is a product, so the product rule comes first, with the chain rule inside it.
          $$h'(x) = f(2x) + x \cdot 2f'(2x)$$
          At $x = 3$, we need $f$ at 6, not at 3. If $f(6) = 5$ and $f'(6) = -1$, then $h'(3) = 5 - 6 = -1$.
    problems:
      - id: log-of-a-sum
        title: The logarithm of a sum
        skill: 1
        variants:
          - {c: 4, k: 3}
          - {c: 7, k: 2}
          - {c: 2, k: 5}
        prompt: |
          If $y = \ln(@{c} + e^{@{k}x})$, what is $dy/dx$?
        choice:
          right:
            value: '"k*exp(k*x)/(c + exp(k*x))"'
            text: $\dfrac{@{k}e^{@{k}x}}{@{c} + e^{@{k}x}}$
          wrong:
            - value: '"exp(k*x)/(c + exp(k*x))"'
              text: $\dfrac{e^{@{k}x}}{@{c} + e^{@{k}x}}$
              why: That stops one layer early. The exponent $@{k}x$ supplies another factor of @{k}.
            - value: '"1/(c + exp(k*x))"'
              text: $\dfrac{1}{@{c} + e^{@{k}x}}$
              why: That differentiates the logarithm but never multiplies by the derivative of its inside.
            - value: '"k + 0*x"'
              text: $@{k}$
              why: That rewrites $y$ as $\ln @{c} + @{k}x$. A logarithm splits over a product, not over a sum.
        verify: sameFn(answer, d(x) = slope(f(t) = log(c + exp(k*t)), x), -1, 1)
        steps:
          - title: Separate the outer function from the inside
            text: |
              The logarithm of a sum does not simplify. So write $y = \ln u$ with $u = @{c} + e^{@{k}x}$, which gives $dy/du = 1/u$.
          - title: Differentiate the inside
            text: |
              The constant drops out. The exponential is itself a composite, and its exponent has derivative @{k}.
              $$\frac{du}{dx} = @{k}e^{@{k}x}$$
          - title: Multiply the two rates
            text: |
              Then replace $u$ with its formula.
              $$\frac{dy}{dx} = \frac{1}{@{c} + e^{@{k}x}} \cdot @{k}e^{@{k}x}$$
        takeaway: The derivative of a natural logarithm is the derivative of its inside divided by its inside.
      - id: root-of-table-function
        title: A square root of a tabulated function
        skill: 2
        variants:
          - {A: 16, dA: 6, B: 25, dB: -5}
          - {A: 25, dA: -10, B: 4, dB: 7}
          - {A: 4, dA: 5, B: 16, dB: 6}
        prompt: |
          The function $f$ is positive and differentiable, and $h(x) = \sqrt{f(x^2)}$.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | 2 | $@{A}$ | $@{dA}$ |
          | 4 | $@{B}$ | $@{dB}$ |

          Find $h'(2)$.
        number:
          answer: 2 * dB / sqrt(B)
          slips:
            - value: dB / (2 * sqrt(B))
              why: That omits the innermost layer. The input $x^2$ contributes the factor $2x = 4$.
            - value: 2 * dA / sqrt(A)
              why: That reads the row for 2. The function $f$ receives $2^2 = 4$.
        verify: near(answer, slope(h(t) = sqrt(B*exp(dB*(t^2 - 4)/B)), 2))
        steps:
          - title: Differentiate from the outside in
            text: |
              The layers are the root, then $f$, then the square. Each gives one factor.
              $$h'(x) = \frac{1}{2\sqrt{f(x^2)}} \cdot f'(x^2) \cdot 2x$$
          - title: Find the row that the formula asks for
            text: |
              At $x = 2$, both $f$ and $f'$ are evaluated at 4. There $f(4) = @{B}$ and $f'(4) = @{dB}$.
          - title: Multiply the three factors
            text: |
              Only the last factor, $2x$, uses the original input.
              $$h'(2) = \frac{1}{2\sqrt{@{B}}} \cdot @{par(dB)} \cdot 4 = @{2 * dB / sqrt(B)}$$
        takeaway: Write the chain rule in symbols first, and let it tell you which row of the table to read.
      - id: cube-of-a-cosine
        title: The slope of a cubed cosine
        skill: 1
        variants:
          - {k: 2}
          - {k: 4}
          - {k: 3}
        prompt: |
          What is the slope of the graph of $y = \cos^3(@{k}x)$ at $x = \pi/@{6 * k}$?
        choice:
          show: $@{frac(it)}$
          right: {value: -9 * k / 8}
          wrong:
            - value: -9 / 8
              why: That leaves out the derivative of the angle $@{k}x$.
            - value: 9 * k / 4
              why: That skips the middle layer. The cosine contributes the factor $-\sin(@{k}x)$.
            - value: -3 * k / 4
              why: That merges two layers into $-3\sin^2(@{k}x)$. The outer derivative must leave its inside unchanged.
        verify: near(answer, slope(f(t) = cos(k*t)^3, pi/(6*k)))
        steps:
          - title: Rewrite the power so that the layers show
            text: |
              The notation means $(\cos(@{k}x))^3$. The cube is outermost, the cosine is in the middle, and $@{k}x$ is innermost.
          - title: Write one factor for each layer
            text: |
              Each layer is differentiated with its own inside left alone.
              $$y' = 3\cos^2(@{k}x) \cdot (-\sin(@{k}x)) \cdot @{k}$$
          - title: Evaluate at the given point
            text: |
              The angle is $@{k}x = \pi/6$. Its cosine squared is $3/4$ and its sine is $1/2$.
              $$y' = 3 \cdot \frac{3}{4} \cdot \left(-\frac{1}{2}\right) \cdot @{k} = @{frac(-9 * k, 8)}$$
        takeaway: A power of a trigonometric function of a multiple angle has three layers, and so three factors.
      - id: function-of-itself
        title: A graphed function composed with itself
        skill: 2
        kind: chain
        variants:
          - {y0: 0, y2: 6, y6: 2}
          - {y0: 6, y2: 2, y6: 4}
          - {y0: 1, y2: 5, y6: 1}
        let:
          m1: (y2 - y0) / 2
          m2: (y6 - y2) / 4
          b: y0 + m1
        prompt: |
          The graph of $f$ is made of two line segments. If $g(x) = f(f(x))$, what is $g'(1)$?
        figures:
          - alt: Line segments join (0, @{y0}), (2, @{y2}) and (6, @{y6}).
            plot: |
              x 0..6 "x" step=1
              y 0..7 "f(x)" step=1
              line 0,@{y0} 2,@{y2} 6,@{y6}
        choice:
          show: $@{frac(it)}$
          right: {value: m1 * m2}
          wrong:
            - value: m1^2
              why: That takes both slopes at 1. The outer $f$ is evaluated at $f(1) = @{b}$, on the other segment.
            - value: m2
              why: That is $f'(@{b})$, the outer slope alone. It must be multiplied by the inner slope $f'(1)$.
            - value: (y2 + m2 * (b - 2)) * m1
              why: That reads the height of the graph at @{b} where the chain rule needs its slope.
        verify: 'f(t) = t < 2 ? y0 + (y2 - y0)*t/2 : y2 + (y6 - y2)*(t - 2)/4; near(answer, (f(f(1.001)) - f(f(0.999)))/0.002)'
        steps:
          - title: Write the chain rule at the point
            text: |
              The same function plays both parts, but at different inputs.
              $$g'(1) = f'(f(1)) \cdot f'(1)$$
          - title: Read the inner value and slope
            text: |
              The input 1 is on the left segment, where $f(1) = @{b}$ and
              $$f'(1) = \frac{@{y2} - @{y0}}{2} = @{m1}$$
          - title: Read the outer slope and multiply
            text: |
              The output @{b} becomes an input on the right segment.
              $$f'(@{b}) = \frac{@{y6} - @{y2}}{4} = @{m2}$$
              So $g'(1) = (@{m2})(@{m1}) = @{m1 * m2}$.
        takeaway: In a composite, a height on the inner graph tells you where to measure the slope of the outer graph.
      - id: product-of-two-chains
        title: A product of two composites from a table
        skill: 2
        kind: chain
        variants:
          - {F: [4, 5], dF: [6, -2], G: [3, -1], dG: [4, 7]}
          - {F: [-1, 3], dF: [5, 4], G: [-2, 6], dG: [5, 1]}
          - {F: [7, -2], dF: [-3, 2], G: [4, 5], dG: [3, -6]}
        let:
          T1: 3 * dF[2] * G[1]^2
          T2: F[2] * 2 * G[1] * dG[1]
        prompt: |
          The table gives values of two differentiable functions.

          | Function | $x = 1$ | $x = 3$ |
          |---|---|---|
          | $f(x)$ | $@{F[1]}$ | $@{F[2]}$ |
          | $f'(x)$ | $@{dF[1]}$ | $@{dF[2]}$ |
          | $g(x)$ | $@{G[1]}$ | $@{G[2]}$ |
          | $g'(x)$ | $@{dG[1]}$ | $@{dG[2]}$ |

          If $h(x) = f(3x)\,(g(x))^2$, what is $h'(1)$?
        choice:
          show: $@{it}$
          right: {value: T1 + T2}
          wrong:
            - value: T1 / 3 + T2
              why: That differentiates $f(3x)$ as $f'(3x)$, without the inner factor of 3.
            - value: T1 + 2 * F[2] * G[1]
              why: That differentiates the square as $2g(x)$, without the inner factor $g'(x)$.
            - value: 3 * dF[2] * 2 * G[1] * dG[1]
              why: That multiplies the derivatives of the two factors in place of using the product rule.
        verify: near(answer, slope(h(t) = (F[2] + dF[2]*(3*t - 3))*(G[1] + dG[1]*(t - 1))^2, 1))
        steps:
          - title: Find the value and slope of one factor
            text: |
              Let $u = f(3x)$. At $x = 1$ it reads the table at 3, so $u = @{F[2]}$. By the chain rule,
              $$u' = 3f'(3) = 3(@{dF[2]}) = @{3 * dF[2]}$$
          - title: Do the same for the other factor
            text: |
              Let $v = (g(x))^2$. It reads the table at 1, so $v = @{G[1]^2}$ and
              $$\begin{aligned} v' &= 2g(1)\,g'(1) \\ &= 2(@{G[1]})(@{dG[1]}) = @{2 * G[1] * dG[1]} \end{aligned}$$
          - title: Join them with the product rule
            text: |
              Since $h = uv$, its slope is $u'v + uv'$.
              $$(@{3 * dF[2]})(@{G[1]^2}) + (@{F[2]})(@{2 * G[1] * dG[1]}) = @{T1 + T2}$$
        takeaway: When rules nest, find the value and slope of each factor separately before assembling them.
      - id: undo-the-chain
        title: Recovering the outer derivative
        skill: 1
        kind: chain
        variants:
          - {k: 3}
          - {k: 6}
          - {k: 9}
        prompt: |
          The function $f$ is differentiable, and for all $x > 0$,
          $$\frac{d}{dx}\left[f(x^3)\right] = @{k}x^4$$
          What is $f'(8)$?
        choice:
          show: $@{frac(it)}$
          right: {value: 4 * k / 3}
          wrong:
            - value: 16 * k
              why: That reads the left side as $f'(x^3)$. The derivative of the composite also has the factor $3x^2$.
            - value: 64 * k / 3
              why: That substitutes $x = 8$, which gives $f'(512)$. It is $x^3$ that must equal 8.
            - value: k / 12
              why: That evaluates the inner derivative $3x^2$ at 8. It belongs at $x = 2$.
        verify: near(answer, slope(f(u) = integrate(r(t) = k*t^4, 1, cbrt(u)), 8), 1e-5)
        steps:
          - title: Expand the left side with the chain rule
            text: |
              The derivative of $f(x^3)$ is more than $f'$ with $x^3$ put in.
              $$f'(x^3) \cdot 3x^2 = @{k}x^4$$
          - title: Isolate the outer derivative
            text: |
              Since $x > 0$, we can divide by $3x^2$.
              $$f'(x^3) = @{coef(k / 3, "x^2")}$$
          - title: Choose the x that gives the wanted input
            text: |
              We need $x^3 = 8$, so $x = 2$.
              $$f'(8) = @{k / 3} \cdot 2^2 = @{4 * k / 3}$$
        takeaway: Differentiating a composite and substituting into a derivative are different, and the inner derivative is the factor between them.
  - id: implicit-and-inverse-slopes
    title: Implicit Curves and Inverse Functions
    cards:
      - title: Differentiate both sides
        text: |
          On a curve given by an equation, $y$ depends on $x$. So each time you differentiate something that contains $y$, the chain rule attaches $y'$. Then collect the $y'$ terms and solve.

          For $x^3 + xy^2 = 10$, the second term needs the product rule.
          $$3x^2 + y^2 + 2xyy' = 0$$
          At $(1, 3)$ this reads $12 + 6y' = 0$, so the slope is $-2$.
      - title: Horizontal and vertical tangents
        text: |
          An implicit derivative is usually a fraction in $x$ and $y$. The tangent is **horizontal** where the numerator is 0 and the denominator is not. It is **vertical** where the denominator is 0 and the numerator is not.

          Either condition is only half of the work. The point must also lie on the curve, so substitute the condition into the original equation.
      - title: The slope of an inverse
        text: |
          If $g$ is the inverse of $f$, then $f(g(x)) = x$. Differentiating gives
          $$g'(x) = \frac{1}{f'(g(x))}$$
          To use it, first find the input that $f$ sends to your number. If $f(9) = 4$ and $f'(9) = -5$, then the graph of $g$ passes through $(4, 9)$ with slope $-1/5$. The coordinates swap and the slope turns over, but its sign stays.
    problems:
      - id: exponential-of-a-product
        title: An implicit slope with an exponential
        skill: 3
        variants:
          - {b: 2, p: 3}
          - {b: 4, p: 2}
          - {b: 5, p: 4}
        prompt: |
          The point $(0, @{b})$ lies on the curve
          $$e^{xy} + @{p}x + y^2 = @{1 + b^2}$$
          Find $dy/dx$ there, as a decimal.
        number:
          answer: -(b + p) / (2 * b)
          slips:
            - value: -p / (2 * b)
              why: That differentiates $xy$ as $xy'$ alone. The product rule also gives the term $y$.
            - value: -(1 + p) / (2 * b)
              why: That leaves $e^{xy}$ unchanged, without multiplying by the derivative of its exponent.
        verify: 'Y(t) = root(F(y) = exp(t*y) + p*t + y^2 - 1 - b^2, b - 1, b + 1); near(answer, (Y(0.0001) - Y(-0.0001))/0.0002, 1e-4)'
        steps:
          - title: Differentiate each term with respect to x
            text: |
              The exponent $xy$ is a product, so its derivative is $y + xy'$.
              $$e^{xy}(y + xy') + @{p} + 2yy' = 0$$
          - title: Substitute the point before rearranging
            text: |
              With $x = 0$, the exponential is 1 and the term $xy'$ disappears.
              $$@{b} + @{p} + @{2 * b}y' = 0$$
          - title: Solve for the slope
            text: |
              Only one $y'$ is left.
              $$y' = -\frac{@{b + p}}{@{2 * b}} = @{-(b + p) / (2 * b)}$$
        takeaway: When you need a slope at just one point, substitute right after differentiating and save the algebra.
      - id: inverse-from-table
        title: An inverse's slope from a table
        skill: 4
        variants:
          - {D: [-4, -3, -6], j: 2}
          - {D: [-5, -2, -8], j: 1}
          - {D: [-3, -7, -2], j: 2}
        let:
          a: 'j == 1 ? 2 : 4'
          b: 'j == 1 ? 7 : 2'
          other: 'j == 1 ? D[3] : D[1]'
        prompt: |
          The function $f$ is differentiable and decreasing, and $g$ is its inverse.

          | $x$ | $f(x)$ | $f'(x)$ |
          |---|---|---|
          | 2 | $7$ | $@{D[1]}$ |
          | 4 | $2$ | $@{D[2]}$ |
          | 7 | $-9$ | $@{D[3]}$ |

          What is $g'(@{b})$?
        choice:
          show: $@{frac(it)}$
          right: {value: '1 / D[j]'}
          wrong:
            - value: 1 / other
              why: That is the reciprocal of $f'(@{b})$. For $g$, the input @{b} is an output of $f$, so look for it in the middle column.
            - value: -1 / D[j]
              why: That takes the negative reciprocal, as for a perpendicular line. The inverse of a decreasing function also decreases.
            - value: D[j]
              why: That is the slope of $f$ at the matching point. Swapping inputs and outputs turns the slope over.
        verify: 'X = [2, 4, 7]; Y = [7, 2, -9]; g(y) = root(F(t) = Y[j] + D[j]*(t - X[j]) - y, 0, 9); near(answer, (g(Y[j] + 0.1) - g(Y[j] - 0.1))/0.2)'
        steps:
          - title: Find the matching point on the original function
            text: |
              An input of $g$ is an output of $f$. The table shows $f(@{a}) = @{b}$, so $g(@{b}) = @{a}$.
          - title: Relate the two slopes
            text: |
              Differentiating $f(g(x)) = x$ gives $f'(g(x))\,g'(x) = 1$. At $x = @{b}$,
              $$f'(@{a})\,g'(@{b}) = 1$$
          - title: Read that row and divide
            text: |
              The row for @{a} has $f'(@{a}) = @{D[j]}$, so $g'(@{b}) = @{frac(1, D[j])}$.
        takeaway: For an inverse's slope, look for the given number among the outputs of the original function.
      - id: derivative-on-both-sides
        title: An implicit derivative with y on both sides
        skill: 3
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 4}
        prompt: |
          If $\sin(x + y) = @{k}y^2$, which expression gives $dy/dx$?
        choice:
          right:
            value: '"cos(x + y)/(2*k*y - cos(x + y))"'
            text: $\dfrac{\cos(x + y)}{@{2 * k}y - \cos(x + y)}$
          wrong:
            - value: '"cos(x + y)/(2*k*y)"'
              text: $\dfrac{\cos(x + y)}{@{2 * k}y}$
              why: That treats $y$ as a constant inside the sine. The angle has derivative $1 + y'$.
            - value: '"(2*k*y - cos(x + y))/cos(x + y)"'
              text: $\dfrac{@{2 * k}y - \cos(x + y)}{\cos(x + y)}$
              why: That differentiates $@{k}y^2$ as $@{2 * k}y$, without the factor $y'$.
            - value: '"cos(x + y)/(2*k*y + cos(x + y))"'
              text: $\dfrac{\cos(x + y)}{@{2 * k}y + \cos(x + y)}$
              why: That moves $y'\cos(x + y)$ across the equation without changing its sign.
        verify: 'X(u) = asin(k*u^2) - u; near(at(answer, {x: X(0.4), y: 0.4, k: k}), 0.0002/(X(0.4001) - X(0.3999)), 1e-5)'
        steps:
          - title: Apply the chain rule on each side
            text: |
              The angle $x + y$ changes at the rate $1 + y'$, and $y^2$ changes at the rate $2yy'$.
              $$(1 + y')\cos(x + y) = @{2 * k}yy'$$
          - title: Gather the terms that hold the derivative
            text: |
              Write $C$ for $\cos(x + y)$. Expanding gives $C + Cy' = @{2 * k}yy'$. Subtract $Cy'$ and factor.
              $$C = (@{2 * k}y - C)\,y'$$
          - title: Divide by the bracket
            text: |
              Wherever the bracket is not 0,
              $$y' = \frac{\cos(x + y)}{@{2 * k}y - \cos(x + y)}$$
        takeaway: When the derivative appears on both sides, expand, collect and factor before dividing.
      - id: tangent-to-an-inverse
        title: A tangent line to an inverse function
        skill: 4
        kind: chain
        variants:
          - {p: 3, k: 2, c: 9}
          - {p: 2, k: 4, c: 17}
          - {p: 5, k: 3, c: 7}
        let:
          b: c + 1
          m: p + k
        prompt: |
          Let $g$ be the inverse of $f(x) = @{p}x + e^{@{k}x} + @{c}$. Which line is tangent to the graph of $g$ at $x = @{b}$?
        choice:
          show: $y = @{poly([frac(it[1]), frac(it[2])])}$
          right: {value: '[1 / m, -b / m]'}
          wrong:
            - value: '[1 / m, b]'
              why: That has the right slope but passes through $(0, @{b})$, which is on $f$. The inverse swaps the coordinates.
            - value: '[m, -m * b]'
              why: That swaps the coordinates but keeps the slope of $f$. The inverse has the reciprocal slope.
            - value: '[1 / (p + 1), -b / (p + 1)]'
              why: That differentiates $e^{@{k}x}$ without the factor @{k}, and so takes $f'(0)$ to be @{p + 1}.
        verify: 'g(y) = root(F(t) = p*t + exp(k*t) + c - y, -1, 1.1); near(answer[1], (g(c + 1.001) - g(c + 0.999))/0.002, 1e-4) and abs(answer[1]*(c + 1) + answer[2] - g(c + 1)) < 1e-6'
        steps:
          - title: Find the point on the inverse
            text: |
              We cannot solve for $g$, but a simple input works: $f(0) = 0 + 1 + @{c} = @{b}$. So $g(@{b}) = 0$, and the point is $(@{b}, 0)$.
          - title: Find the slope from the original function
            text: |
              Since $f'(x) = @{p} + @{k}e^{@{k}x}$, the slope of $f$ at 0 is @{m}. Reflecting the graph swaps rise and run.
              $$g'(@{b}) = \frac{1}{f'(0)} = \frac{1}{@{m}}$$
          - title: Write the line through that point
            text: |
              The height at $x = @{b}$ is 0, so the point-slope form is short.
              $$y = \frac{1}{@{m}}(x - @{b}) = \frac{1}{@{m}}x - @{b / m}$$
        takeaway: For a tangent to an inverse, swap the coordinates of the point and take the reciprocal of the slope.
      - id: vertical-tangent
        title: Locating a vertical tangent
        skill: 3
        kind: chain
        variants:
          - {r: 2}
          - {r: 4}
          - {r: -3}
        prompt: |
          At what value of $x$ does the curve $xy - y^3 = @{2 * r^3}$ have a vertical tangent line?
        choice:
          show: $@{it}$
          right: {value: 3 * r^2}
          wrong:
            - value: r
              why: That is the $y$-coordinate of the point. The condition $x = 3y^2$ then gives $x$.
            - value: r^2
              why: That is $y^2$ at the point. The condition is $x = 3y^2$, with the 3 from differentiating $y^3$.
            - value: Infinity
              text: There is none
              why: That sets the numerator of the slope to 0, which tests for a horizontal tangent. A vertical one needs a zero denominator.
        verify: 'X(y) = (2*r^3 + y^3)/y; abs(answer - X(argmin(X, r - 1.5, r + 1.7))) < 1e-5'
        steps:
          - title: Find the slope as a fraction
            text: |
              The product $xy$ gives $y + xy'$, so $y + xy' - 3y^2y' = 0$.
              $$y' = \frac{y}{3y^2 - x}$$
          - title: State the condition for a vertical tangent
            text: |
              The denominator must be 0 while the numerator is not. That means $x = 3y^2$ with $y \ne 0$.
          - title: Find the point of the curve that meets it
            text: |
              Put $x = 3y^2$ into the curve's equation.
              $$3y^3 - y^3 = @{2 * r^3}, \quad y = @{r}$$
              This $y$ is not 0, so the tangent is vertical at $x = 3(@{r})^2 = @{3 * r^2}$.
        takeaway: A vertical tangent needs a point that makes the slope's denominator zero and also lies on the curve.
      - id: inverse-inside-a-chain
        title: An inverse function inside a composite
        skill: 4
        kind: chain
        variants:
          - {r: 2, k: 16, a: 6}
          - {r: 1, k: 8, a: 3}
          - {r: 3, k: 9, a: 6}
        let:
          m: 1 + k / (2 * r)
        prompt: |
          For $x > 0$, let $f(x) = x + @{k}\sqrt{x}$, and let $g$ be the inverse of $f$. If $h(x) = g(x^2)$, what is $h'(@{a})$?
        choice:
          show: $@{frac(it)}$
          right: {value: 2 * a / m}
          wrong:
            - value: 1 / m
              why: That is $g'(@{a^2})$. The chain rule multiplies it by the derivative of $x^2$.
            - value: 2 * a * m
              why: That uses $f'(@{r^2})$ as the slope of $g$. The inverse has the reciprocal slope.
            - value: 2 * a / (1 + k / (2 * a))
              why: That evaluates $f'$ at @{a^2}, which is an output of $f$. It belongs at the matching input, @{r^2}.
        verify: 'h(u) = root(F(t) = t + k*sqrt(t) - u^2, 0, 50); near(answer, (h(a + 0.001) - h(a - 0.001))/0.002, 1e-4)'
        steps:
          - title: Use the chain rule to see which slope is needed
            text: |
              Since $h'(x) = g'(x^2) \cdot 2x$,
              $$h'(@{a}) = @{2 * a}\,g'(@{a^2})$$
          - title: Find the input that f sends there
            text: |
              The equation $x + @{k}\sqrt{x} = @{a^2}$ is a quadratic in $\sqrt{x}$.
              $$(\sqrt{x} - @{r})(\sqrt{x} + @{k + r}) = 0$$
              A square root is not negative, so $x = @{r^2}$ and $g(@{a^2}) = @{r^2}$.
          - title: Find the slope of f at that input
            text: |
              Here $f'(x) = 1 + @{k}/(2\sqrt{x})$.
              $$f'(@{r^2}) = 1 + \frac{@{k}}{@{2 * r}} = @{frac(m)}$$
          - title: Turn it over and multiply
            text: |
              The inverse has slope $g'(@{a^2}) = @{frac(1 / m)}$, so
              $$h'(@{a}) = @{2 * a} \cdot @{frac(1 / m)} = @{frac(2 * a / m)}$$
        takeaway: An inverse function is one more layer in a chain, and its factor is a reciprocal slope.
  - id: inverse-trig-and-higher
    title: Inverse Trig and Higher Derivatives
    cards:
      - title: Three inverse trigonometric derivatives
        text: |
          With $u$ a function of $x$,
          $$\begin{aligned} (\arcsin u)' &= \frac{u'}{\sqrt{1 - u^2}} \\ (\arctan u)' &= \frac{u'}{1 + u^2} \end{aligned}$$
          The derivative of $\arccos u$ is the negative of the arcsine's. Square **all** of $u$, including its coefficient.

          Each comes from implicit differentiation. If $y = \arctan x$, then $\tan y = x$, so $y'\sec^2 y = 1$. Solve for $y'$, and use $\sec^2 y = 1 + \tan^2 y$ to return to $x$.
      - title: Differentiating again
        text: |
          The **second derivative** is the derivative of the derivative. Look afresh at its structure, because the chain rule often turns a composite into a product or quotient.

          For $y = e^{x^2}$, the first derivative is $2xe^{x^2}$. That is a product, so the next round has two terms.
          $$y'' = 2e^{x^2} + 4x^2e^{x^2}$$
      - title: A second derivative on an implicit curve
        text: |
          Differentiate the equation twice, remembering that $y$ and $y'$ both depend on $x$. Find $y'$ at the point first, since the second equation needs it.

          For $y^2 = 4x$ at $(1, 2)$, the first round gives $2yy' = 4$, so $y' = 1$. The product rule then gives
          $$2(y')^2 + 2yy'' = 0$$
          So $2 + 4y'' = 0$, and $y'' = -1/2$.
    problems:
      - id: derive-the-arccosine
        title: Deriving the arccosine's derivative
        skill: 5
        prompt: |
          Let $y = \arccos x$ for $-1 < x < 1$. Arrange these lines into a derivation of $y'$, so that each follows from the one before.
        order:
          - text: $\cos y = x$
            why: Taking the cosine of both sides gives an equation that we know how to differentiate.
          - text: $-y'\sin y = 1$
            why: This differentiates the cosine equation with respect to $x$.
          - text: $y' = -1/\sin y$
            why: This solves the differentiated equation for $y'$.
          - text: $y' = -1/\sqrt{1 - \cos^2 y}$
            why: The Pythagorean identity replaces the sine that was just isolated.
          - text: $y' = -1/\sqrt{1 - x^2}$
            why: Once only $\cos y$ appears, it can be replaced by $x$.
        steps:
          - title: Undo the inverse function
            text: |
              By definition, $y$ is the angle between 0 and $\pi$ with $\cos y = x$.
          - title: Differentiate implicitly
            text: |
              The chain rule gives $-y'\sin y = 1$, so $y' = -1/\sin y$.
          - title: Trade the angle for x
            text: |
              Between 0 and $\pi$ the sine is positive, so it is the positive root of $1 - \cos^2 y$.
              $$y' = \frac{-1}{\sqrt{1 - \cos^2 y}} = \frac{-1}{\sqrt{1 - x^2}}$$
        takeaway: Any inverse trigonometric derivative can be rebuilt from implicit differentiation and one identity.
      - id: second-derivative-of-log
        title: The second derivative of a logarithm
        skill: 6
        variants:
          - {a: 1, c: 4}
          - {a: 3, c: 1}
          - {a: 2, c: 6}
        let:
          u: a^2 + c
        prompt: |
          Let $f(x) = \ln(x^2 + @{c})$. Find $f''(@{a})$ as a decimal.
        number:
          answer: (2 * c - 2 * a^2) / u^2
          slips:
            - value: 2 / u
              why: That differentiates only the numerator of $f'$. The denominator changes too, so the quotient rule is needed.
            - value: -2 * a / u^2
              why: That starts from $f'(x) = 1/(x^2 + @{c})$, which is missing the inner derivative $2x$.
        verify: near(answer, slope(f(t) = log(t^2 + c), a, 2), 1e-5)
        steps:
          - title: Find the first derivative as a formula
            text: |
              Keep $x$ in it, because it has to be differentiated again.
              $$f'(x) = \frac{2x}{x^2 + @{c}}$$
          - title: Differentiate the quotient
            text: |
              The top has derivative 2, and the bottom has derivative $2x$.
              $$f''(x) = \frac{2(x^2 + @{c}) - 4x^2}{(x^2 + @{c})^2}$$
          - title: Substitute the point
            text: |
              At $x = @{a}$, the bracket equals @{u}.
              $$f''(@{a}) = \frac{@{2 * u} - @{4 * a^2}}{@{u^2}} = @{(2 * c - 2 * a^2) / u^2}$$
        takeaway: The second derivative often needs a different rule from the first, so look again before differentiating.
      - id: arctangent-of-a-root
        title: An arctangent of a square root
        skill: 5
        variants:
          - {k: 3, r: 2}
          - {k: 2, r: 3}
          - {k: 2, r: 2}
        prompt: |
          If $f(x) = \arctan(@{k}\sqrt{x})$, what is $f'(@{r^2})$?
        choice:
          show: $@{frac(it)}$
          right: {value: k / (2 * r * (1 + k^2 * r^2))}
          wrong:
            - value: 1 / (1 + k^2 * r^2)
              why: That is the arctangent's own factor. It must be multiplied by the derivative of $@{k}\sqrt{x}$.
            - value: k / (2 * r * (1 + k * r^2))
              why: That squares the root but not its coefficient. The square of $@{k}\sqrt{x}$ is $@{k^2}x$.
            - value: k / (2 * r * (1 + k * r))
              why: That uses $1 + u$ in the denominator. The rule has $1 + u^2$.
        verify: near(answer, slope(f(t) = atan(k*sqrt(t)), r^2))
        steps:
          - title: Evaluate the inside and its derivative
            text: |
              Let $u = @{k}\sqrt{x}$, so that $u' = @{k}/(2\sqrt{x})$. At $x = @{r^2}$,
              $$u = @{k * r}, \quad u' = @{frac(k, 2 * r)}$$
          - title: Find the slope of the arctangent there
            text: |
              The arctangent receives @{k * r}, and its slope is $1/(1 + u^2)$.
              $$\frac{1}{1 + @{k * r}^2} = \frac{1}{@{1 + k^2 * r^2}}$$
          - title: Multiply the two factors
            text: |
              The chain rule scales the arctangent's slope by the rate of the root.
              $$f'(@{r^2}) = \frac{1}{@{1 + k^2 * r^2}} \cdot @{frac(k, 2 * r)} = @{frac(k, 2 * r * (1 + k^2 * r^2))}$$
        takeaway: In an arctangent's derivative, the whole inside is squared below and its derivative goes on top.
      - id: second-derivative-of-composite
        title: A composite's second derivative from values
        skill: 6
        kind: chain
        variants:
          - {k: 2, A: 3, B: 5}
          - {k: 3, A: -2, B: 4}
          - {k: 4, A: 5, B: -2}
        prompt: |
          The function $f$ is twice differentiable, with $f'(1) = @{A}$ and $f''(1) = @{B}$. If $h(x) = f(e^{@{k}x})$, what is $h''(0)$?
        choice:
          show: $@{it}$
          right: {value: k^2 * (A + B)}
          wrong:
            - value: k^2 * B
              why: That carries $@{k}e^{@{k}x}$ along as a constant in the second round. It changes too, so $h'$ needs the product rule.
            - value: k * B + k^2 * A
              why: That differentiates $f'(e^{@{k}x})$ without using the chain rule again.
            - value: A + B
              why: That takes the derivative of $e^{@{k}x}$ to be $e^{@{k}x}$, losing a factor of @{k} in each round.
        verify: 'f(u) = A*(u - 1) + B*(u - 1)^2/2; near(answer, slope(h(t) = f(exp(k*t)), 0, 2), 1e-4)'
        steps:
          - title: Differentiate the composite once
            text: |
              Write $u = e^{@{k}x}$ to keep the structure in view.
              $$h' = f'(u)\,u'$$
          - title: Differentiate the resulting product
            text: |
              The factor $f'(u)$ is again a composite, with derivative $f''(u)\,u'$.
              $$h'' = f''(u)\,(u')^2 + f'(u)\,u''$$
          - title: Evaluate every piece at zero
            text: |
              Each derivative of $u$ brings down a factor of @{k}, so $u = 1$, $u' = @{k}$ and $u'' = @{k^2}$.
              $$h''(0) = (@{B})(@{k})^2 + (@{A})(@{k^2}) = @{k^2 * (A + B)}$$
        takeaway: The chain rule produces a product, so a composite's second derivative has two terms.
      - id: arcsine-that-simplifies
        title: An arcsine beside a square root
        skill: 5
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          For $|x| < @{k}$, what is the derivative of this expression?
          $$x\arcsin\frac{x}{@{k}} - \sqrt{@{k^2} - x^2}$$
        choice:
          right:
            value: '"asin(x/k) + 2*x/sqrt(k^2 - x^2)"'
            text: $\arcsin\dfrac{x}{@{k}} + \dfrac{2x}{\sqrt{@{k^2} - x^2}}$
          wrong:
            - value: '"asin(x/k)"'
              text: $\arcsin\dfrac{x}{@{k}}$
              why: That loses a minus sign, so two terms seem to cancel. The root is subtracted, and its inside also has a negative derivative.
            - value: '"asin(x/k) + (k + 1)*x/sqrt(k^2 - x^2)"'
              text: $\arcsin\dfrac{x}{@{k}} + \dfrac{@{k + 1}x}{\sqrt{@{k^2} - x^2}}$
              why: That omits the inner derivative $1/@{k}$ from the arcsine.
            - value: '"(1 + x)/sqrt(k^2 - x^2)"'
              text: $\dfrac{1 + x}{\sqrt{@{k^2} - x^2}}$
              why: That multiplies the derivatives of $x$ and the arcsine in place of using the product rule.
        verify: sameFn(answer, d(x) = slope(f(t) = t*asin(t/k) - sqrt(k^2 - t^2), x), 0.2, 2)
        steps:
          - title: Differentiate the arcsine by itself
            text: |
              Its inside has derivative $1/@{k}$. Moving that @{k} under the root as @{k^2} tidies the result.
              $$\frac{1}{@{k}\sqrt{1 - x^2/@{k^2}}} = \frac{1}{\sqrt{@{k^2} - x^2}}$$
          - title: Use it in the product rule
            text: |
              The other factor, $x$, has derivative 1. So the product contributes
              $$\arcsin\frac{x}{@{k}} + \frac{x}{\sqrt{@{k^2} - x^2}}$$
          - title: Differentiate the subtracted root
            text: |
              Its inside has derivative $-2x$, and the two minus signs cancel.
              $$-\frac{-2x}{2\sqrt{@{k^2} - x^2}} = \frac{x}{\sqrt{@{k^2} - x^2}}$$
          - title: Collect like terms
            text: |
              The same fraction has appeared twice.
              $$\arcsin\frac{x}{@{k}} + \frac{2x}{\sqrt{@{k^2} - x^2}}$$
        takeaway: Move the chain rule's constant under an arcsine's root, and like terms become visible.
      - id: implicit-second-derivative
        title: A second derivative on an implicit curve
        skill: 6
        kind: chain
        variants:
          - {p: 2, k: 5}
          - {p: 3, k: 9}
          - {p: 5, k: 8}
        let:
          D: 3 + p
          m: 2 * k / D
        prompt: |
          On the curve $y^3 + @{p}y = @{poly([k, 0, 1 + p - k])}$, what is the value of $\dfrac{d^2y}{dx^2}$ at the point $(1, 1)$?
        choice:
          show: $@{frac(it)}$
          right: {value: (2 * k - 6 * m^2) / D}
          wrong:
            - value: (2 * k - 6 * m) / D
              why: That differentiates $3y^2$ as $6y$ in the second round. The chain rule attaches another $y'$.
            - value: 2 * k / D
              why: That treats $3y^2 + @{p}$ as a constant in the second round, although $y$ changes with $x$.
            - value: (2 * k + 6 * m^2) / D
              why: That adds the term $6y(y')^2$ when moving it across the equation. It must be subtracted.
        verify: 'Y(t) = root(F(y) = y^3 + p*y - k*t^2 - 1 - p + k, 0, 2.1); near(answer, (Y(1.002) - 2*Y(1) + Y(0.998))/0.002^2, 2e-3)'
        steps:
          - title: Find the slope at the point
            text: |
              Differentiate both sides and factor out $y'$.
              $$(3y^2 + @{p})\,y' = @{2 * k}x$$
              At $(1, 1)$ this is $@{D}y' = @{2 * k}$, so $y' = @{m}$.
          - title: Differentiate that equation again
            text: |
              The left side is a product, and its bracket has derivative $6yy'$.
              $$6y(y')^2 + (3y^2 + @{p})\,y'' = @{2 * k}$$
          - title: Substitute the point and its slope
            text: |
              With $y = 1$ and $y' = @{m}$, only $y''$ is unknown.
              $$y'' = \frac{@{2 * k} - 6(@{m})^2}{@{D}} = @{frac(2 * k - 6 * m^2, D)}$$
        takeaway: An implicit second derivative depends on the slope at the point as well as on its coordinates.
