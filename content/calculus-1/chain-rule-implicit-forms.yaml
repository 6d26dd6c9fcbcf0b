skills:
  - Differentiate a function inside a function with the chain rule
  - Use the chain rule within a product or quotient
  - Find the slope of a curve by implicit differentiation
  - Differentiate inverse functions, including arcsine and arctangent
  - Differentiate exponentials and logarithms of any base
  - Use logarithms to differentiate variable powers and long products
lessons:
  - id: functions-inside-functions
    title: Functions Inside Functions
    cards:
      - title: Rates multiply along a chain
        text: |
          If $u$ changes 3 times as fast as $x$, and $y$ changes twice as fast as $u$, then $y$ changes 6 times as fast as $x$. That is the **chain rule**. For $y = f(g(x))$,
          $$\frac{dy}{dx} = f'(g(x))\,g'(x)$$
          Differentiate the outer function, **leaving the inside as it is**, and multiply by the derivative of the inside. The outer function is the one you would do last on a calculator.
      - title: Name the inside
        text: |
          For $y = (x^3 + 2)^5$, the last operation is the fifth power. The inside is $u = x^3 + 2$, with $u' = 3x^2$.
          $$\begin{aligned} y' &= 5u^4 \cdot u' \\ &= 15x^2(x^3 + 2)^4 \end{aligned}$$
          Every basic rule gains the same extra factor:
          $$\begin{aligned} (\sin u)' &= u'\cos u \\ (e^u)' &= u'e^u \\ (\sqrt{u})' &= \frac{u'}{2\sqrt{u}} \end{aligned}$$
          If the inside has an inside of its own, keep going, with one factor for each layer.
      - title: The outermost operation goes first
        text: |
          When rules combine, start with the rule for the last operation. The function $y = x\sin(4x)$ is a product, so the product rule sets the frame. The chain rule is needed only in the term where $\sin(4x)$ is differentiated.
          $$y' = \sin(4x) + x \cdot 4\cos(4x)$$
          It helps to work out each factor's derivative on the side, and only then assemble them.
    problems:
      - id: inside-or-outside
        title: Same ingredients in different orders
        skill: 1
        variants:
          - {n: 3}
          - {n: 5}
        prompt: |
          Each function below combines a sine with the number @{n}. Match it to its derivative.
        match:
          - left: $\sin(x^@{n})$
            right: $@{n}x^@{n - 1}\cos(x^@{n})$
            why: The sine is outside, and the inside $x^@{n}$ supplies the factor $@{n}x^@{n - 1}$.
          - left: $(\sin x)^@{n}$
            right: $@{n}\sin^@{n - 1} x\cos x$
            why: The power is outside, and the inside $\sin x$ supplies the factor $\cos x$.
          - left: $\sin(@{n}x)$
            right: $@{n}\cos(@{n}x)$
            why: The inside $@{n}x$ stays in the cosine, and its derivative @{n} comes out in front.
          - left: $@{n}\sin x$
            right: $@{n}\cos x$
            why: The @{n} is only a constant multiple, so the angle stays $x$.
        steps:
          - title: Ask what is done to x before anything else
            text: |
              That is the inside. It is $x^@{n}$ in $\sin(x^@{n})$ and $@{n}x$ in $\sin(@{n}x)$. In the other two, the sine itself is the inside.
          - title: Differentiate those with the sine outside
            text: |
              The sine becomes a cosine of the same angle, times that angle's derivative.
              $$\begin{aligned} (\sin(x^@{n}))' &= \cos(x^@{n}) \cdot @{n}x^@{n - 1} \\ (\sin(@{n}x))' &= \cos(@{n}x) \cdot @{n} \end{aligned}$$
          - title: Differentiate those with the sine inside
            text: |
              With $u = \sin x$, these are $u^@{n}$ and $@{n}u$. Each derivative gains the factor $u' = \cos x$.
              $$\begin{aligned} (u^@{n})' &= @{n}\sin^@{n - 1} x \cdot \cos x \\ (@{n}u)' &= @{n} \cdot \cos x \end{aligned}$$
        takeaway: The order in which functions are applied decides which one is differentiated with its inside left alone.
      - id: root-of-a-quadratic
        title: The slope of a root of a quadratic
        skill: 1
        variants:
          - {p: 2, c: 7, a: 3}
          - {p: 3, c: 4, a: 2}
          - {p: 4, c: 21, a: 1}
        let:
          r: sqrt(p * a^2 + c)
        prompt: |
          For $y = \sqrt{@{p}x^2 + @{c}}$, find $dy/dx$ at $x = @{a}$ as a decimal.
        number:
          answer: p * a / r
          slips:
            - value: 1 / (2 * r)
              why: That differentiates only the root. It must be multiplied by the inside's rate, which is @{2 * p * a} here.
            - value: 2 * p * a / r
              why: That loses the factor $1/2$ that comes down from the root's exponent.
        verify: near(answer, slope(f(t) = sqrt(p*t^2 + c), a))
        steps:
          - title: Find the inside and its rate
            text: |
              The root is taken last, so the inside is $u = @{p}x^2 + @{c}$, and $du/dx = @{2 * p}x$. At $x = @{a}$,
              $$u = @{r^2}, \quad \frac{du}{dx} = @{2 * p * a}$$
          - title: Find the rate of the outer function
            text: |
              The root receives @{r^2}, not @{a}, so that is where its slope is needed.
              $$\frac{dy}{du} = \frac{1}{2\sqrt{@{r^2}}} = \frac{1}{@{2 * r}}$$
          - title: Link the two rates
            text: |
              A small change in $x$ is scaled by one rate and then by the other.
              $$\frac{dy}{dx} = \frac{1}{@{2 * r}} \cdot @{2 * p * a} = @{p * a / r}$$
        takeaway: The outer derivative is only half the job, since it must be multiplied by the rate of the inside.
      - id: composite-from-table
        title: A composite function from a table
        skill: 1
        variants:
          - {G: [2, 3, 1], dG: [4, -2, 5], dF: [6, -3, 7], a: 1}
          - {G: [3, 1, 2], dG: [2, 3, -4], dF: [5, -2, 8], a: 2}
          - {G: [2, 3, 1], dG: [6, -1, -3], dF: [-7, 4, 2], a: 3}
        let:
          b: G[a]
        prompt: |
          Let $h(x) = f(g(x))$. Use the table to find $h'(@{a})$.

          | $x$ | $g(x)$ | $g'(x)$ | $f'(x)$ |
          |---|---|---|---|
          | 1 | $@{G[1]}$ | $@{dG[1]}$ | $@{dF[1]}$ |
          | 2 | $@{G[2]}$ | $@{dG[2]}$ | $@{dF[2]}$ |
          | 3 | $@{G[3]}$ | $@{dG[3]}$ | $@{dF[3]}$ |
        number:
          answer: dF[b] * dG[a]
          slips:
            - value: dF[a] * dG[a]
              why: That reads both derivatives from the row $x = @{a}$. The input to $f$ is $g(@{a}) = @{b}$.
            - value: dF[b]
              why: That is $f'(g(@{a}))$ alone. It still needs the factor $g'(@{a})$.
        verify: 'g(t) = G[a] + dG[a]*(t - a); f(u) = dF[round(u)]*(u - round(u)); near(answer, (f(g(a + 0.001)) - f(g(a - 0.001))) / 0.002)'
        steps:
          - title: Follow the input through the inner function
            text: |
              The row $x = @{a}$ gives $g(@{a}) = @{b}$. So when $x$ is near @{a}, the function $f$ is working on numbers near @{b}.
          - title: Read each rate at its own input
            text: |
              The inner rate is $g'(@{a}) = @{dG[a]}$. For the outer rate, move to the row $x = @{b}$, where $f'(@{b}) = @{dF[b]}$.
          - title: Multiply along the chain
            text: |
              A change passes through $g$ and then $f$, so both rates act on it.
              $$\begin{aligned} h'(@{a}) &= f'(@{b})\,g'(@{a}) \\ &= (@{dF[b]})(@{dG[a]}) = @{dF[b] * dG[a]} \end{aligned}$$
        takeaway: Evaluate the outer derivative at the inner function's output, not at the original input.
      - id: peak-of-a-dose
        title: When a concentration stops rising
        skill: 2
        kind: chain
        variants:
          - {k: 0.4}
          - {k: 0.8}
          - {k: 0.25}
        prompt: |
          In one model, a drug's concentration in the blood $t$ hours after a dose is $C(t) = t^2 e^{-@{k}t}$ mg/L. At what time $t > 0$ is its rate of change zero?
        number:
          answer: 2 / k
          unit: h
          slips:
            - value: '2'
              why: That brings down only the minus sign from the exponent. The chain rule brings down all of $-@{k}$.
            - value: 2 * k
              why: That divides the exponential by $-@{k}$ when differentiating it. The chain rule multiplies by the inside's derivative.
        verify: near(answer, argmax(C(t) = t^2*exp(-k*t), 0, 30), 1e-4)
        steps:
          - title: Differentiate the two factors on the side
            text: |
              The power $t^2$ gives $2t$. The exponential has the inside $-@{k}t$, whose derivative comes out as a factor.
              $$(e^{-@{k}t})' = -@{k}e^{-@{k}t}$$
          - title: Assemble the product rule and factor
            text: |
              Both terms contain $t$ and the exponential.
              $$\begin{aligned} C' &= 2te^{-@{k}t} - @{k}t^2 e^{-@{k}t} \\ &= te^{-@{k}t}(2 - @{k}t) \end{aligned}$$
          - title: Find the factor that can vanish
            text: |
              For $t > 0$, neither $t$ nor the exponential is zero. That leaves $2 - @{k}t = 0$.
              $$t = \frac{2}{@{k}} = @{2 / k}\ \text{h}$$
              Before this time $C'$ is positive, and after it $C'$ is negative, so the concentration peaks here.
        takeaway: Inside a product, the chain rule's extra factor belongs only to the term in which the composite is differentiated.
      - id: fraction-with-a-root
        title: Simplifying a quotient with a root
        skill: 2
        kind: chain
        variants:
          - {c: 5}
          - {c: 3}
          - {c: 7}
        prompt: |
          Which expression is the derivative of this function?
          $$f(x) = \frac{x}{\sqrt{x^2 + @{c}}}$$
        choice:
          right:
            value: '"c*(x^2 + c)^(-1.5)"'
            text: $@{c}(x^2 + @{c})^{-3/2}$
          wrong:
            - value: '"-c*(x^2 + c)^(-1.5)"'
              text: $-@{c}(x^2 + @{c})^{-3/2}$
              why: That reverses the subtraction in the quotient rule. The term with the root's derivative is the one taken away.
            - value: '"c*(x^2 + c)^(-0.5)"'
              text: $@{c}(x^2 + @{c})^{-1/2}$
              why: That is only the top of the quotient rule. It must still be divided by the square of the root.
            - value: '"-x^2*(x^2 + c)^(-1.5)"'
              text: $-x^2(x^2 + @{c})^{-3/2}$
              why: That carries the $x$ on top along as a constant. It changes too, which adds a second term.
        verify: sameFn(answer, d(x) = slope(f(t) = t / sqrt(t^2 + c), x))
        steps:
          - title: Differentiate the bottom by itself
            text: |
              Call it $v = \sqrt{x^2 + @{c}}$. Its inside has derivative $2x$, and the 2 cancels the root's $1/2$.
              $$v' = \frac{2x}{2\sqrt{x^2 + @{c}}} = \frac{x}{v}$$
          - title: Use the quotient rule
            text: |
              The top, $x$, has derivative 1. Keeping the letter $v$ keeps the algebra short.
              $$f'(x) = \frac{1 \cdot v - x \cdot (x/v)}{v^2}$$
          - title: Clear the inner fraction
            text: |
              Multiply the top and bottom by $v$, and use $v^2 = x^2 + @{c}$.
              $$f'(x) = \frac{v^2 - x^2}{v^3} = \frac{@{c}}{(x^2 + @{c})^{3/2}}$$
        takeaway: When the quotient rule leaves a root in a small fraction, multiply the top and bottom by that root.
  - id: implicit-and-inverse
    title: Implicit Curves and Inverses
    cards:
      - title: Treat y as a function of x
        text: |
          An equation can define a curve without being solved for $y$. To find its slope, differentiate both sides with respect to $x$. Since $y$ depends on $x$, the chain rule turns $y^2$ into $2yy'$, and the product rule turns $xy$ into $y + xy'$.

          For the circle $x^2 + y^2 = 25$,
          $$2x + 2yy' = 0, \quad y' = -\frac{x}{y}$$
          At $(3, 4)$ the slope is $-3/4$. The tangent is horizontal where the top of the fraction is zero and its bottom is not.
        figures:
          - alt: A circle of radius 5 about the origin, with a dashed tangent sloping downward at (3, 4).
            plot: |
              x -8..10 "x" ticks=-5,5
              y -6..7 "y" ticks=-5,5
              axes equal nogrid
              param 5*cos(t), 5*sin(t) blue
              line 0,6.25 7,1 dashed orange
              point 3,4 "(3, 4)" above-right
      - title: An inverse has the reciprocal slope
        text: |
          An inverse function swaps inputs and outputs, so it swaps rise and run. If $g$ is the inverse of $f$, and $f(a) = b$ with $f'(a) \ne 0$, then
          $$g'(b) = \frac{1}{f'(a)}$$
          The two derivatives are taken at **different** inputs. For $f(x) = x^3$, we have $f(2) = 8$ and $f'(2) = 12$. So its inverse, the cube root, has slope $1/12$ at 8.
      - title: Arcsine and arctangent
        text: |
          If $y = \arcsin x$, then $\sin y = x$, and implicit differentiation gives $y'\cos y = 1$. The cosine is never negative on the arcsine's range, so $\cos y = \sqrt{1 - x^2}$. The same method works for the arctangent:
          $$\begin{aligned} (\arcsin x)' &= \frac{1}{\sqrt{1 - x^2}} \\ (\arctan x)' &= \frac{1}{1 + x^2} \end{aligned}$$
          With another expression inside, square all of it and multiply by its derivative. For example,
          $$(\arctan(x^3))' = \frac{3x^2}{1 + x^6}$$
    problems:
      - id: isolate-the-derivative
        title: Isolating an implicit derivative
        skill: 3
        variants:
          - {k: 4, n: 3}
          - {k: 7, n: 5}
        prompt: |
          Put these lines in the order in which they appear when you find $y'$ on the curve $y^@{n} + @{k}x = xy$.
        order:
          - text: $@{n}y^@{n - 1}y' + @{k} = y + xy'$
            why: This differentiates both sides, with the chain rule on the left and the product rule on the right.
          - text: $@{n}y^@{n - 1}y' - xy' = y - @{k}$
            why: This gathers on one side the two $y'$ terms that differentiating produced.
          - text: $(@{n}y^@{n - 1} - x)y' = y - @{k}$
            why: The common factor $y'$ can come out once its terms are side by side.
          - text: $y' = (y - @{k})/(@{n}y^@{n - 1} - x)$
            why: With a single $y'$ left, dividing by its coefficient isolates it.
        steps:
          - title: Differentiate both sides with respect to x
            text: |
              Because $y$ depends on $x$, the power $y^@{n}$ gains a factor $y'$, and $xy$ is a product of two changing quantities.
              $$@{n}y^@{n - 1}y' + @{k} = y + xy'$$
          - title: Bring the derivative terms together
            text: |
              The unknown $y'$ is on both sides. Subtract $xy'$ and @{k} from each.
              $$@{n}y^@{n - 1}y' - xy' = y - @{k}$$
          - title: Factor and divide
            text: |
              The left side is $(@{n}y^@{n - 1} - x)y'$. Wherever that coefficient is not zero,
              $$y' = \frac{y - @{k}}{@{n}y^@{n - 1} - x}$$
        takeaway: Implicit differentiation always gives an equation that is linear in $y'$, so gather, factor and divide.
      - id: arcsine-of-a-multiple
        title: An arcsine with a multiple inside
        skill: 4
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          Find the derivative of $y = \arcsin(@{k}x)$.
        choice:
          right:
            value: '"k / sqrt(1 - k^2*x^2)"'
            text: $@{k}/\sqrt{1 - @{k^2}x^2}$
          wrong:
            - value: '"1 / sqrt(1 - k^2*x^2)"'
              text: $1/\sqrt{1 - @{k^2}x^2}$
              why: That leaves out the derivative of the inside, which is @{k}.
            - value: '"k / sqrt(1 - k*x^2)"'
              text: $@{k}/\sqrt{1 - @{k}x^2}$
              why: That squares only the $x$. The whole inside is squared, and $(@{k}x)^2 = @{k^2}x^2$.
            - value: '"k / (1 + k^2*x^2)"'
              text: $@{k}/(1 + @{k^2}x^2)$
              why: That is the derivative of $\arctan(@{k}x)$. The arcsine's has a root and a minus sign.
        verify: sameFn(answer, d(x) = slope(f(t) = asin(k*t), x), 0.01, 0.1)
        steps:
          - title: Differentiate the outer function
            text: |
              With the inside $u = @{k}x$, we have $y = \arcsin u$.
              $$\frac{dy}{du} = \frac{1}{\sqrt{1 - u^2}}$$
          - title: Put the inside back and include its rate
            text: |
              Here $u^2 = @{k^2}x^2$ and $du/dx = @{k}$.
              $$\frac{dy}{dx} = \frac{@{k}}{\sqrt{1 - @{k^2}x^2}}$$
          - title: Check against the domain
            text: |
              The function exists only while $@{k}x$ is between $-1$ and 1. The root reaches zero at exactly those ends, $x = \pm 1/@{k}$, where the graph turns vertical.
        takeaway: In an inverse trigonometric derivative, the inside shows up twice, squared below and differentiated above.
      - id: slope-on-a-cubic-curve
        title: A slope on an unsolved curve
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 1}
          - {a: 1, b: 2}
          - {a: 3, b: 1}
        let:
          c: a^2 * b + b^3
          D: a^2 + 3 * b^2
        prompt: |
          What is the slope of the curve $x^2 y + y^3 = @{c}$ at the point $(@{a}, @{b})$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: -2 * a * b / D}
          wrong:
            - value: -2 * a / (3 * b)
              why: That differentiates $x^2 y$ as just $2xy$. Since $y$ changes too, the product rule adds $x^2 y'$.
            - value: -(2 * a * b + 3 * b^2) / a^2
              why: That differentiates $y^3$ as $3y^2$, without the factor $y'$ from the chain rule.
            - value: (c - 2 * a * b) / D
              why: That leaves the @{c} on the right side. It is a constant, so its derivative is zero.
        verify: 'Y(t) = root(F(w) = t^2*w + w^3 - a^2*b - b^3, 0, 10); near(answer, (Y(a + 0.001) - Y(a - 0.001)) / 0.002, 1e-3)'
        steps:
          - title: Differentiate each term on the left
            text: |
              The term $x^2 y$ is a product of two functions of $x$, and $y^3$ is a power with $y$ inside.
              $$\begin{aligned} (x^2 y)' &= 2xy + x^2 y' \\ (y^3)' &= 3y^2 y' \end{aligned}$$
          - title: Use the constant right side
            text: |
              Along the curve the total stays at @{c}, so these rates add to zero.
              $$2xy + x^2 y' + 3y^2 y' = 0$$
          - title: Put in the point and solve
            text: |
              With $x = @{a}$ and $y = @{b}$, we have $2xy = @{2 * a * b}$, and only $y'$ is unknown.
              $$@{2 * a * b} + (@{a^2} + @{3 * b^2})y' = 0$$
              $$y' = @{frac(-2 * a * b, D)}$$
        takeaway: A term that mixes $x$ and $y$ needs the product rule, and every differentiated $y$ brings a $y'$.
      - id: slope-of-an-inverse
        title: An inverse with no handy formula
        skill: 4
        kind: chain
        variants:
          - {p: 2, c: 4, b: 7, a: 1}
          - {p: 4, c: -13, b: 3, a: 2}
          - {p: 7, c: 10, b: 2, a: -1}
        let:
          m: 3 * a^2 + p
        prompt: |
          The increasing function $f(x) = @{poly([1, 0, p, c])}$ has an inverse $g$. Find $g'(@{b})$ as a decimal.
        number:
          answer: 1 / m
          slips:
            - value: 1 / (3 * b^2 + p)
              why: That uses $f'(@{b})$. The number @{b} is an output of $f$, and the matching input is $@{a}$.
            - value: m
              why: That is the slope of $f$. The inverse swaps rise and run, so take the reciprocal.
            - value: -1 / m
              why: The negative reciprocal belongs to a perpendicular line. The inverse of an increasing function also increases.
        verify: 'g(w) = root(F(t) = t^3 + p*t + c - w, -10, 10); near(answer, (g(b + 0.001) - g(b - 0.001)) / 0.002, 1e-3)'
        steps:
          - title: Find the input that f sends to this value
            text: |
              We need one point of the inverse, not its formula. Trying small integers in $f(x) = @{b}$ gives
              $$f(@{a}) = @{a}^3 + @{p}(@{a}) @{signed(c)} = @{b}$$
              An increasing function takes each value only once, so $g(@{b}) = @{a}$.
          - title: Find the slope of f there
            text: |
              The derivative is $f'(x) = 3x^2 + @{p}$, and it is needed at the input just found.
              $$f'(@{a}) = 3(@{a})^2 + @{p} = @{m}$$
          - title: Swap rise and run
            text: |
              The point $(@{a}, @{b})$ on $f$ becomes $(@{b}, @{a})$ on $g$, and the slope turns upside down.
              $$g'(@{b}) = \frac{1}{@{m}} = @{1 / m}$$
        takeaway: To differentiate an inverse at $b$, solve $f(a) = b$ and take the reciprocal of $f'(a)$.
      - id: top-of-tilted-ellipse
        title: The top of a tilted ellipse
        skill: 3
        kind: chain
        variants:
          - {k: 2, m: 7, c: 12}
          - {k: 3, m: 11, c: 18}
          - {k: 2, m: 5, c: 16}
        let:
          H: sqrt(c / (m - k^2))
        prompt: |
          The curve $x^2 - @{2 * k}xy + @{m}y^2 = @{c}$ is a tilted ellipse. What is the $y$-coordinate of its highest point?
        number:
          answer: H
          slips:
            - value: sqrt(c / m)
              why: That is where the curve crosses the $y$-axis. A tilted ellipse has its top off to one side.
            - value: k * H
              why: That is the $x$-coordinate of the highest point.
        verify: F(t) = t^2 - 2*k*t*answer + m*answer^2; answer > 0 and near(F(argmin(F, -40, 40)), c)
        steps:
          - title: Differentiate along the curve
            text: |
              At the top the tangent is horizontal, so we need an equation involving the slope. The middle term takes the product rule.
              $$2x - @{2 * k}(y + xy') + @{2 * m}yy' = 0$$
          - title: Make the tangent horizontal
            text: |
              Putting $y' = 0$ leaves $2x - @{2 * k}y = 0$, or $x = @{k}y$. That is a whole line of points, and we want the ones on the ellipse.
          - title: Return to the original equation
            text: |
              Replace each $x$ with $@{k}y$.
              $$\begin{aligned} @{k^2}y^2 - @{2 * k^2}y^2 + @{m}y^2 &= @{c} \\ y^2 &= @{H^2} \end{aligned}$$
              So $y = @{H}$ at the top, and $y = -@{H}$ at the bottom.
            figures:
              - alt: The tilted ellipse has a horizontal tangent at its top, (@{k * H}, @{H}).
                plot: |
                  x -12..12 "x" step=4
                  y -6..6 "y" step=2
                  param @{k * H}*sin(t) + sqrt(@{c})*cos(t), @{H}*sin(t) blue
                  hline @{H}
                  point @{k * H},@{H} "(@{k * H}, @{H})" above
        takeaway: On an implicit curve, a condition on the slope must be solved together with the curve's own equation.
  - id: logs-and-exponentials
    title: Logarithms and Exponentials
    cards:
      - title: Exponentials of any base
        text: |
          Every exponential is a power of $e$ in disguise, since $b^x = e^{x\ln b}$. The chain rule brings down the constant $\ln b$:
          $$(b^x)' = b^x\ln b$$
          A longer exponent contributes its own derivative too, so $10^{3x}$ has derivative $3 \cdot 10^{3x}\ln 10$. For a base between 0 and 1, $\ln b$ is negative and the function decays.
      - title: Logarithms of any base
        text: |
          The natural logarithm is the inverse of $e^x$, and its derivative is $1/x$. With the chain rule, it gives the inside's derivative over the inside:
          $$(\ln u)' = \frac{u'}{u}$$
          For another base, use $\log_b u = \ln u/\ln b$. The constant $\ln b$ just rides along, this time in the denominator. For example,
          $$(\log_7(4x + 1))' = \frac{4}{(4x + 1)\ln 7}$$
      - title: Take the logarithm, then differentiate
        text: |
          In $y = x^x$, both the base and the exponent vary, so neither the power rule nor the exponential rule applies. A logarithm brings the exponent down:
          $$\ln y = x\ln x$$
          Differentiate implicitly, then multiply by $y$.
          $$\begin{aligned} y'/y &= \ln x + 1 \\ y' &= x^x(\ln x + 1) \end{aligned}$$
          This **logarithmic differentiation** also tames long products and quotients, because logarithms turn them into sums and differences.
    problems:
      - id: base-or-exponent
        title: Where the constant sits
        skill: 5
        variants:
          - {b: 3}
          - {b: 5}
        prompt: |
          The constant @{b} plays a different part in each function. Match each to its derivative, for $x > 0$.
        match:
          - left: $@{b}^x$
            right: $@{b}^x\ln @{b}$
            why: This is $e^{x\ln @{b}}$, so the chain rule brings down $\ln @{b}$.
          - left: $\log_{@{b}} x$
            right: $1/(x\ln @{b})$
            why: This is $\ln x$ divided by the constant $\ln @{b}$.
          - left: $\ln(@{b}x)$
            right: $1/x$
            why: This is $\ln @{b} + \ln x$, and the constant term has no slope.
          - left: $\ln(x^@{b})$
            right: $@{b}/x$
            why: This is $@{b}\ln x$, and the constant factor stays.
        steps:
          - title: Convert the other bases to base e
            text: |
              We have $@{b}^x = e^{x\ln @{b}}$ and $\log_{@{b}} x = \ln x/\ln @{b}$. So $\ln @{b}$ multiplies one derivative and divides the other.
              $$\begin{aligned} (@{b}^x)' &= @{b}^x\ln @{b} \\ (\log_{@{b}} x)' &= \frac{1}{x\ln @{b}} \end{aligned}$$
          - title: Expand the two natural logarithms
            text: |
              A logarithm turns a product into a sum, and an exponent into a factor.
              $$\begin{aligned} \ln(@{b}x) &= \ln @{b} + \ln x \\ \ln(x^@{b}) &= @{b}\ln x \end{aligned}$$
          - title: See which constants survive
            text: |
              The added $\ln @{b}$ only shifts the graph, so $\ln(@{b}x)$ has slope $1/x$. The factor @{b} stretches it, so $\ln(x^@{b})$ has slope $@{b}/x$.
        takeaway: Rewriting with $e$ and $\ln$ shows whether a constant multiplies, divides or disappears.
      - id: log-of-a-quadratic
        title: A logarithm in another base
        skill: 5
        variants:
          - {b: 2, c: 3, a: 3}
          - {b: 10, c: 1, a: 2}
          - {b: 3, c: 4, a: 4}
        let:
          u: a^2 + c
        prompt: |
          Let $f(x) = \log_{@{b}}(x^2 + @{c})$. Calculate $f'(@{a})$.
        number:
          answer: 2 * a / (u * log(b))
          decimals: 3
          slips:
            - value: 2 * a / u
              why: That is the slope for a natural logarithm. Base @{b} divides it by $\ln @{b}$.
            - value: 2 * a * log(b) / u
              why: That multiplies by $\ln @{b}$, as for an exponential. A logarithm's derivative is divided by it.
            - value: 1 / (u * log(b))
              why: That leaves out $2x$, the derivative of the inside.
        verify: near(answer, slope(f(t) = log(t^2 + c, b), a))
        steps:
          - title: Change to the natural logarithm
            text: |
              The simple rule $1/x$ holds only for base $e$, so convert.
              $$f(x) = \frac{\ln(x^2 + @{c})}{\ln @{b}}$$
          - title: Differentiate with the chain rule
            text: |
              The bottom is a constant, so no quotient rule is needed. The top gives the inside's derivative over the inside.
              $$f'(x) = \frac{2x}{(x^2 + @{c})\ln @{b}}$$
          - title: Evaluate at the point
            text: |
              At $x = @{a}$ the inside is @{u}, and $\ln(@{b}) \approx @{fix(log(b), 4)}$.
              $$f'(@{a}) \approx \frac{@{2 * a}}{@{u} \times @{fix(log(b), 4)}} \approx @{fix(2 * a / (u * log(b)), 3)}$$
        takeaway: A logarithm in base $b$ differentiates like a natural one, divided by $\ln b$.
      - id: half-life-rate
        title: How fast caffeine is cleared
        skill: 5
        kind: chain
        variants:
          - {A: 200, H: 5, n: 2}
          - {A: 160, H: 4, n: 3}
          - {A: 180, H: 6, n: 1}
        let:
          M: A / 2^n
        prompt: |
          The caffeine in a person's body, in milligrams, $t$ hours after a coffee is
          $$m(t) = @{A}\left(\tfrac12\right)^{t/@{H}}$$
          Find $m'(@{n * H})$, with its sign.
        number:
          answer: -M * log(2) / H
          decimals: 2
          unit: mg/h
          slips:
            - value: -M * log(2)
              why: That misses the factor $1/@{H}$, the derivative of the exponent.
            - value: M / H
              why: That treats the base as if it were $e$. Base $1/2$ brings the negative factor $\ln(1/2)$.
            - value: (M - A) / (n * H)
              why: That is the average rate since the coffee. Caffeine left faster early on, when there was more of it.
        verify: near(answer, slope(m(t) = A * 0.5^(t/H), n*H))
        steps:
          - title: Collect the factors from the base and the exponent
            text: |
              An exponential's derivative is the function itself, times the logarithm of its base, times the derivative of its exponent.
              $$m'(t) = m(t) \cdot \ln\left(\tfrac12\right) \cdot \frac{1}{@{H}}$$
          - title: Find the amount present at that time
            text: |
              At $t = @{n * H}$ the exponent is @{n}.
              $$m(@{n * H}) = \frac{@{A}}{@{2^n}} = @{M}\ \text{mg}$$
          - title: Turn the amount into a rate
            text: |
              The logarithm $\ln(1/2) \approx -0.6931$ is negative, as it should be for a falling amount.
              $$\frac{@{M} \times (-0.6931)}{@{H}} \approx @{fix(-M * log(2) / H, 2)}\ \text{mg/h}$$
        takeaway: An exponential always changes at a fixed multiple of its current size.
      - id: long-product
        title: A long product and quotient
        skill: 6
        variants:
          - {p: 3, q: 4, k: 4}
          - {p: 4, q: 2, k: 8}
          - {p: 2, q: 5, k: 12}
        let:
          Y: 2^(p - 1)
          R: p / 2 + 3 * q - k / 8
        prompt: |
          Use logarithmic differentiation to find $y'$ at $x = 0$.
          $$y = \frac{(x + 2)^@{p}(3x + 1)^@{q}}{\sqrt{@{k}x + 4}}$$
        number:
          answer: Y * R
          slips:
            - value: R
              why: That is $y'/y$. It must be multiplied by the value of $y$, which is @{Y}.
            - value: Y * (R + k / 4)
              why: That adds the root's term. The root divides, so its logarithm is subtracted.
            - value: Y * (R - 2 * q)
              why: That differentiates $\ln(3x + 1)$ without the factor 3 from its inside.
        verify: near(answer, slope(f(t) = (t + 2)^p * (3*t + 1)^q / sqrt(k*t + 4), 0))
        steps:
          - title: Break the expression up with a logarithm
            text: |
              Every factor is positive near zero. Exponents become multipliers, and the division becomes a subtraction.
              $$\begin{aligned} \ln y &= @{p}\ln(x + 2) \\ &\quad + @{q}\ln(3x + 1) \\ &\quad - \tfrac12\ln(@{k}x + 4) \end{aligned}$$
          - title: Differentiate term by term
            text: |
              Each logarithm gives its inside's derivative over its inside. So $y'/y$ equals
              $$\frac{@{p}}{x + 2} + \frac{@{3 * q}}{3x + 1} - \frac{@{k / 2}}{@{k}x + 4}$$
              At $x = 0$ this is $@{p / 2} + @{3 * q} - @{k / 8} = @{R}$.
          - title: Multiply by the function's value
            text: |
              At $x = 0$ the original formula gives $y = 2^@{p}/\sqrt{4} = @{Y}$.
              $$y' = @{Y} \times @{R} = @{Y * R}$$
        takeaway: Logarithmic differentiation gives $y'/y$, so the last move is always to multiply by $y$.
      - id: variable-base-and-power
        title: A base and an exponent that both vary
        skill: 6
        kind: chain
        variants:
          - {c: 2}
          - {c: 5}
          - {c: 3}
        prompt: |
          For $x > 0$, let $y = (x + @{c})^{\sin x}$. Its derivative is $y$ multiplied by which expression?
        choice:
          right:
            value: '"cos(x)*log(x + c) + sin(x)/(x + c)"'
            text: $\cos x\,\ln(x + @{c}) + \frac{\sin x}{x + @{c}}$
          wrong:
            - value: '"sin(x)/(x + c)"'
              text: $\frac{\sin x}{x + @{c}}$
              why: That is what the power rule gives, but it treats the exponent $\sin x$ as a constant.
            - value: '"cos(x)*log(x + c)"'
              text: $\cos x\,\ln(x + @{c})$
              why: That is what the exponential rule gives, but it treats the base $x + @{c}$ as a constant.
            - value: '"sin(x)*log(x + c) + cos(x)/(x + c)"'
              text: $\sin x\,\ln(x + @{c}) + \frac{\cos x}{x + @{c}}$
              why: That puts both derivatives into one term of the product rule and none into the other.
        verify: f(t) = (t + c)^sin(t); sameFn(answer, d(x) = slope(f, x) / f(x), 0.2, 3)
        steps:
          - title: Bring the exponent down
            text: |
              Both the base and the exponent hold $x$, so no single rule fits. A logarithm turns the power into a product.
              $$\ln y = \sin x\,\ln(x + @{c})$$
          - title: Differentiate both sides
            text: |
              The left side gives $y'/y$ by the chain rule. On the right, the sine and the logarithm take turns.
              $$\frac{y'}{y} = \cos x\,\ln(x + @{c}) + \frac{\sin x}{x + @{c}}$$
          - title: Interpret the two terms
            text: |
              So $y'$ is $y$ times this sum. The logarithm's term is the effect of the changing exponent, and the fraction is the effect of the changing base.
        takeaway: When the base and the exponent both vary, the derivative has one term for each.
      - id: peak-of-a-variable-root
        title: The peak of a variable root
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 3}
          - {k: 5}
        prompt: |
          For $x > 0$, the curve $y = (@{k}x)^{1/x}$ has exactly one horizontal tangent. At what value of $x$ is it?
        number:
          answer: e / k
          decimals: 3
          slips:
            - value: 1 / k
              why: That solves $\ln(@{k}x) = 0$, as if only the exponent varied. The changing base adds another term.
            - value: 1 / (e * k)
              why: That solves $\ln(@{k}x) = -1$, from adding the terms of the quotient rule in place of subtracting.
            - value: exp(1 / k) / k
              why: That differentiates $\ln(@{k}x)$ as $1/(@{k}x)$. The inside's derivative cancels the @{k}.
        verify: near(answer, argmax(f(t) = (k*t)^(1/t), 0.1, 5), 1e-4)
        steps:
          - title: Take the logarithm of both sides
            text: |
              The variable exponent $1/x$ comes down as a factor, which makes an ordinary quotient.
              $$\ln y = \frac{\ln(@{k}x)}{x}$$
          - title: Differentiate the quotient
            text: |
              The top has derivative $@{k}/(@{k}x) = 1/x$, and multiplying that by the bottom gives 1.
              $$\frac{y'}{y} = \frac{1 - \ln(@{k}x)}{x^2}$$
          - title: Find where the slope vanishes
            text: |
              Since $y$ and $x^2$ are positive, $y'$ is zero only when $\ln(@{k}x) = 1$. That means $@{k}x = e$, so
              $$x = \frac{e}{@{k}} \approx @{fix(e / k, 3)}$$
        takeaway: A positive function and its logarithm have their horizontal tangents at the same inputs.
