skills:
  - Complete the square to reach vertex form
  - Find where a line meets a quadratic curve
  - Add, subtract and multiply complex numbers
  - Divide complex numbers with a conjugate
  - Use the discriminant to classify roots
  - Find the complex roots of a quadratic
lessons:
  - id: parabolas-and-lines
    title: Parabolas and Lines
    cards:
      - title: Completing the square
        text: |
          The form $a(x - h)^2 + k$ shows a parabola's vertex, $(h, k)$. To reach it, halve the coefficient of $x$ to build a square, and subtract the extra constant that the square brings.
          $$x^2 + 14x = (x + 7)^2 - 49$$
          If $x^2$ has a coefficient, first factor it out of both $x$ terms.
      - title: Substitute the line into the curve
        text: |
          A point on two graphs satisfies both equations. Replace $y$ in the curve by the line's expression, and solve the quadratic that results.

          For $y = x^2$ and $y = x + 2$, we get $(x - 2)(x + 1) = 0$. The line then gives the heights, so they meet at $(2, 4)$ and $(-1, 1)$.
    problems:
      - id: monic-vertex-form
        title: Rewriting in vertex form
        skill: 1
        variants:
          - {p: -3, c: 2}
          - {p: 4, c: 5}
          - {p: -5, c: 30}
        prompt: |
          Which is equal to $@{poly([1, 2 * p, c])}$?
        choice:
          show: '$(x @{signed(it[1])})^2 @{signed(it[2])}$'
          right: {value: '[p, c - p^2]'}
          wrong:
            - value: '[p, c + p^2]'
              why: The square already brings an extra @{p^2}, so that must be subtracted.
            - value: '[p, c]'
              why: That ignores the @{p^2} that appears when the square is expanded.
            - value: '[-p, c - p^2]'
              why: This square gives a middle term with the wrong sign.
        verify: sameFn(f(x) = (x + answer[1])^2 + answer[2], "x^2 + 2*p*x + c")
        steps:
          - title: Build a square with the right middle term
            text: |
              Squaring doubles the number inside, so use half of @{2 * p}.
              $$(x @{signed(p)})^2 = @{poly([1, 2 * p, p^2])}$$
          - title: Correct the constant
            text: |
              The square supplies @{p^2}, but we want @{c}. The adjustment is $@{c} - @{p^2} = @{c - p^2}$.
          - title: Combine and test at zero
            text: |
              The result is $(x @{signed(p)})^2 @{signed(c - p^2)}$, which gives @{c} at $x = 0$, like the original.
        takeaway: Whatever constant a completed square adds must be taken off again.
      - id: least-value
        title: The least value of a quadratic
        skill: 1
        kind: chain
        variants:
          - {a: 2, h: 3, c: 11}
          - {a: 3, h: 2, c: 20}
          - {a: 5, h: 4, c: 60}
        prompt: |
          What is the least value of $@{poly([a, -2 * a * h, c])}$ for real $x$?
        number:
          answer: c - a * h^2
          slips:
            - value: c - h^2
              why: The extra @{h^2} is inside the parentheses, so it is multiplied by @{a} on the way out.
            - value: h
              why: That is the $x$ at which the least value occurs.
        verify: answer == min(map(-10:10, f(x) = a * x^2 - 2 * a * h * x + c))
        steps:
          - title: Factor the leading coefficient from the variable terms
            text: |
              Completing a square needs a plain $x^2$.
              $$@{a}(x^2 - @{2 * h}x) + @{c}$$
          - title: Complete the square inside
            text: |
              The inside is $(x - @{h})^2 - @{h^2}$, and both parts are multiplied by @{a}.
              $$@{a}(x - @{h})^2 - @{a * h^2} + @{c}$$
          - title: Make the square as small as it can be
            text: |
              It is zero at $x = @{h}$, which leaves $-@{a * h^2} + @{c} = @{c - a * h^2}$.
        takeaway: A parabola that opens upward has the constant of its vertex form as its least value.
      - id: higher-crossing
        title: Where a line crosses a parabola
        skill: 2
        variants:
          - {r: -1, s: 4, c: 2}
          - {r: -3, s: 5, c: -6}
          - {r: -2, s: 6, c: 1}
        let:
          m: r + s
          b: c - r * s
        prompt: |
          The graphs of $y = @{poly([1, 0, c])}$ and $y = @{poly([m, b])}$ cross twice. What is the $y$-coordinate of the higher crossing?
        number:
          answer: m * s + b
          slips:
            - value: s
              why: That is the crossing's $x$-coordinate.
            - value: m * r + b
              why: That is the lower of the two crossings.
        verify: answer == max(r^2, s^2) + c
        steps:
          - title: Set the two heights equal
            text: |
              Then move everything to one side.
              $$@{poly([1, -m, r * s])} = 0$$
          - title: Factor to find both inputs
            text: |
              We get $@{factor(s)}@{factor(r)} = 0$, so $x = @{s}$ or $x = @{r}$.
          - title: Use the line for the height
            text: |
              It rises to the right, so take the larger input.
              $$y = @{m}(@{s}) + @{b} = @{m * s + b}$$
        takeaway: Solving gives the x-coordinates, and each must be substituted to get its point.
      - id: line-through-a-circle
        title: A line meeting a circle
        skill: 2
        variants:
          - {X: 3, d: 1}
          - {X: 5, d: 7}
          - {X: 6, d: 2}
        let:
          R: X^2 + (X + d)^2
        prompt: |
          Find the positive value of $x$ that solves this system.
          $$\begin{aligned} y &= x + @{d} \\ x^2 + y^2 &= @{R} \end{aligned}$$
        number:
          answer: (sqrt(2 * R - d^2) - d) / 2
          slips:
            - value: sqrt((R - d^2) / 2)
              why: That squares $x + @{d}$ term by term, and loses the middle term $@{2 * d}x$.
            - value: X + d
              why: That is the value of $y$ at this point.
        verify: near(hypot(answer, answer + d), hypot(X, X + d))
        steps:
          - title: Substitute the linear equation
            text: |
              That leaves a single unknown.
              $$x^2 + (x + @{d})^2 = @{R}$$
          - title: Expand and simplify
            text: |
              The square of the sum has three terms. Collect them and divide by 2.
              $$\begin{aligned} @{poly([2, 2 * d, d^2 - R])} &= 0 \\ @{poly([1, d, (d^2 - R) / 2])} &= 0 \end{aligned}$$
          - title: Factor and choose the root
            text: |
              From $(x - @{X})(x + @{X + d}) = 0$, the positive solution is $x = @{X}$.
        takeaway: When you substitute a sum into a square, keep the middle term.
      - id: just-touching
        title: A line that only touches
        skill: 2
        kind: chain
        variants:
          - {h: 3, c: 5}
          - {h: 2, c: 7}
          - {h: 5, c: 4}
        prompt: |
          For what value of $k$ does the line $y = @{2 * h}x + k$ meet the parabola $y = x^2 + @{c}$ at exactly one point?
        number:
          answer: c - h^2
          slips:
            - value: c
              why: That sends the line through the vertex, where a sloping line cuts across the curve.
        verify: min(map(-10:10, f(x) = x^2 + c - 2 * h * x - answer)) == 0
        steps:
          - title: Write the equation for a meeting point
            text: |
              Set the heights equal, and gather the $x$ terms.
              $$x^2 - @{2 * h}x = k - @{c}$$
          - title: Complete the square
            text: |
              Add @{h^2} to both sides.
              $$(x - @{h})^2 = k @{signed(h^2 - c)}$$
          - title: Ask when there is just one solution
            text: |
              A positive right side gives two, and a negative one gives none. It must be zero, so $k = @{c - h^2}$.
        takeaway: A line touches a parabola when their combined equation has a repeated root.
  - id: complex-arithmetic
    title: Complex Arithmetic
    cards:
      - title: A number whose square is negative
        text: |
          The number $i$ is defined by $i^2 = -1$. A **complex number** $a + bi$ has a real part $a$ and an imaginary part $b$.

          Add and multiply as you would with any letter, and then replace each $i^2$ by $-1$. For example, $i(7 + i)$ is $7i + i^2$, which simplifies to $-1 + 7i$. Since $i^4 = (-1)^2 = 1$, the powers of $i$ repeat in a cycle of four.
      - title: The conjugate makes it real
        text: |
          The **conjugate** of $a + bi$ is $a - bi$. Their product is the real number $a^2 + b^2$, because the middle terms cancel.

          To divide, multiply the top and bottom by the conjugate of the bottom, and then divide both the real part and the imaginary part by the real number that results.
          $$\frac{10}{3 + i} = \frac{10(3 - i)}{10} = 3 - i$$
    problems:
      - id: powers-of-i
        title: High powers of i
        skill: 3
        variants:
          - {n: 20}
          - {n: 36}
        prompt: |
          Match each power to its value.
        match:
          - left: $i^@{n}$
            right: $1$
            why: The exponent is a multiple of 4.
          - left: $i^@{n + 7}$
            right: $-i$
            why: Three factors are left over, and $i^3 = -i$.
          - left: $i^@{n + 10}$
            right: $-1$
            why: Two factors are left over.
          - left: $i^@{n + 13}$
            right: $i$
            why: One factor is left over.
        steps:
          - title: Find where the powers start to repeat
            text: |
              Since $i^2 = -1$, we have $i^3 = -i$ and $i^4 = 1$. Every group of four factors is 1.
          - title: Keep only the remainder of each exponent
            text: |
              On division by 4, the exponents @{n}, @{n + 7}, @{n + 10} and @{n + 13} leave 0, 3, 2 and 1.
          - title: Read off the small powers
            text: |
              Those remainders give $1$, $-i$, $-1$ and $i$.
        takeaway: A power of i depends only on its exponent's remainder after dividing by 4.
      - id: complex-product
        title: Multiplying two complex numbers
        skill: 3
        variants:
          - {a: 3, b: 2, c: 4, d: 5}
          - {a: 5, b: 3, c: 2, d: 4}
          - {a: 2, b: 7, c: 3, d: 2}
        prompt: |
          Simplify $(@{a} + @{b}i)(@{c} - @{d}i)$.
        choice:
          show: '$@{rect(it)}$'
          right: {value: 'complex(a * c + b * d, b * c - a * d)'}
          wrong:
            - value: complex(a * c - b * d, b * c - a * d)
              why: That treats $i^2$ as $+1$.
            - value: complex(a * c, -b * d)
              why: That multiplies matching parts only, as though this were an addition.
            - value: complex(a * c + b * d, b * c + a * d)
              why: That drops the minus sign from the product of @{a} and $-@{d}i$.
        verify: near(answer / (c - d * i), a + b * i)
        steps:
          - title: Multiply every pair of terms
            text: |
              There are four products.
              $$@{a * c} - @{a * d}i + @{b * c}i - @{b * d}i^2$$
          - title: Replace the square of the imaginary unit
            text: |
              The last term becomes the real number $-@{b * d}(-1) = @{b * d}$.
          - title: Collect the two kinds of term
            text: |
              The real parts give @{a * c + b * d} and the imaginary parts give @{b * c - a * d}, so the product is $@{rect(complex(a * c + b * d, b * c - a * d))}$.
        takeaway: The product of two imaginary terms is real, with its sign reversed.
      - id: divide-by-imaginary
        title: Dividing by an imaginary number
        skill: 4
        variants:
          - {a: 6, b: 10, k: 2}
          - {a: 12, b: 9, k: 3}
          - {a: 35, b: 10, k: 5}
        prompt: |
          Write this in the form $p + qi$, with $p$ and $q$ real. What is $q$?
          $$\frac{@{a} + @{b}i}{@{k}i}$$
        number:
          answer: -a / k
          slips:
            - value: b / k
              why: Dividing $@{b}i$ by $@{k}i$ cancels the $i$, so that is the real part.
            - value: a / k
              why: That moves $i$ to the top without the sign change from $i^2$.
        verify: near(answer, im((a + b * i) / (k * i)))
        steps:
          - title: Make the denominator real
            text: |
              Multiply the top and bottom by $-i$. The bottom becomes $-@{k}i^2 = @{k}$.
          - title: Multiply out the top
            text: |
              Its two parts trade places.
              $$-@{a}i - @{b}i^2 = @{b} - @{a}i$$
          - title: Divide each part
            text: |
              The quotient is $@{b / k} - @{a / k}i$, so $q = @{-a / k}$.
        takeaway: Dividing by i is the same as multiplying by its opposite.
      - id: solve-a-complex-equation
        title: An equation with complex coefficients
        skill: 4
        kind: chain
        variants:
          - {c: 1, d: 2, p: 3, q: -1}
          - {c: 3, d: 2, p: 2, q: 4}
          - {c: 2, d: 3, p: -1, q: 2}
        let:
          w: complex(c, d) * complex(p, q)
          n: c^2 + d^2
        prompt: |
          Solve $(@{c} + @{d}i)z = @{rect(w)}$.
        choice:
          show: '$z = @{rect(it)}$'
          right: {value: 'complex(p, q)'}
          wrong:
            - value: n * complex(p, q)
              why: That multiplies by the conjugate but never divides by @{n}.
            - value: w - complex(c, d)
              why: That subtracts the coefficient, although it multiplies $z$.
            - value: complex(p, -q)
              why: That takes the conjugate of the right side in place of the coefficient's.
        verify: near(answer * (c + d * i), (c * p - d * q) + (c * q + d * p) * i)
        steps:
          - title: Turn the coefficient into a real number
            text: |
              Multiply both sides by its conjugate, $@{c} - @{d}i$. The coefficient becomes $@{c}^2 + @{d}^2 = @{n}$.
          - title: Work out the right side
            text: |
              Expand, using $i^2 = -1$.
              $$(@{rect(w)})(@{c} - @{d}i) = @{rect(n * complex(p, q))}$$
          - title: Divide by the real coefficient
            text: |
              Dividing both parts by @{n} gives $z = @{rect(complex(p, q))}$.
        takeaway: Multiplying by a conjugate turns a complex division into a real one.
      - id: make-it-real
        title: Making a quotient real
        skill: 4
        kind: chain
        variants:
          - {a: 6, c: 2, d: 5}
          - {a: 12, c: 3, d: 2}
          - {a: 8, c: 4, d: 3}
        prompt: |
          For what real number $k$ is this quotient real?
          $$\frac{@{a} + ki}{@{c} - @{d}i}$$
        number:
          answer: -a * d / c
          slips:
            - value: a * c / d
              why: That makes the real part zero, so the quotient is purely imaginary.
            - value: '0'
              why: That makes only the top real, and the bottom is still complex.
        verify: near(im((a + answer * i) / (c - d * i)), 0)
        steps:
          - title: Move all the imaginary terms to the top
            text: |
              Multiply both parts by $@{c} + @{d}i$. The bottom becomes the real number @{c^2 + d^2}.
          - title: Pick out the imaginary part of the top
            text: |
              In $(@{a} + ki)(@{c} + @{d}i)$, the terms with a single $i$ are $@{a * d}i$ and $@{c}ki$.
          - title: Make it vanish
            text: |
              We need $@{a * d} + @{c}k = 0$, so $k = @{-a * d / c}$.
        takeaway: A complex number is real exactly when its imaginary part is zero.
  - id: complex-roots
    title: Real and Complex Roots
    cards:
      - title: The discriminant decides
        text: |
          The roots of $ax^2 + bx + c = 0$ are
          $$x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$$
          The part under the root is the **discriminant**. If it is positive, there are two real roots; if zero, one repeated root; if negative, two nonreal roots. With integer coefficients, a perfect square makes the roots rational.
      - title: Roots of negative numbers
        text: |
          Take the minus sign out of a square root as $i$, so that $\sqrt{-81} = 9i$. The equation $x^2 = -81$ then has the two solutions $\pm 9i$.

          When the coefficients are real, nonreal roots always come as a conjugate pair, with the same real part and opposite imaginary parts.
    problems:
      - id: four-discriminants
        title: Kinds of roots
        skill: 5
        prompt: |
          Match each equation to its roots.
        match:
          - left: $x^2 - 6x + 5 = 0$
            right: Two rational
            why: Its discriminant, 16, is a perfect square.
          - left: $x^2 - 6x + 7 = 0$
            right: Two irrational
            why: Its discriminant, 8, is positive but not a square.
          - left: $x^2 - 6x + 9 = 0$
            right: One repeated
            why: Its discriminant is zero.
          - left: $x^2 - 6x + 11 = 0$
            right: Two nonreal
            why: Its discriminant is negative.
        steps:
          - title: Write the discriminant they have in common
            text: |
              Each has $a = 1$ and $b = -6$, so it is $36 - 4c$.
          - title: Evaluate it for each constant
            text: |
              The constants 5, 7, 9 and 11 give 16, 8, 0 and $-8$.
          - title: Ask what each square root would be
            text: |
              They are the integer 4, an irrational number, zero and an imaginary number. The roots follow suit.
        takeaway: The discriminant tells you the kind of roots without solving.
      - id: square-equals-negative
        title: A square plus a constant equals zero
        skill: 6
        variants:
          - {h: 3, k: 5}
          - {h: -2, k: 7}
          - {h: 6, k: 4}
        prompt: |
          Solve $@{factor(h)}^2 + @{k^2} = 0$.
        choice:
          show: '$x = @{re(it)} \pm @{im(it)}i$'
          right: {value: 'complex(h, k)'}
          wrong:
            - value: complex(-h, k)
              why: That keeps the sign inside the parentheses when moving the number across.
            - value: complex(h, k^2)
              why: That takes the root of the minus sign but not of @{k^2}.
            - value: complex(h + k, 0)
              text: $x = @{h} \pm @{k}$
              why: Those make the square $+@{k^2}$, and it has to be $-@{k^2}$.
        verify: near((answer - h)^2, -(k^2))
        steps:
          - title: Isolate the square
            text: |
              We get $@{factor(h)}^2 = -@{k^2}$. No real number has a negative square.
          - title: Take both square roots
            text: |
              They are imaginary: $x @{signed(-h)} = \pm @{k}i$.
          - title: Get the unknown alone
            text: |
              The number that moves across becomes the real part, so $x = @{h} \pm @{k}i$.
        takeaway: A negative number has two square roots, and both are imaginary.
      - id: imaginary-part-by-formula
        title: Complex roots from the formula
        skill: 6
        variants:
          - {a: 2, p: 0.5, q: 1.5}
          - {a: 4, p: -1, q: 0.5}
          - {a: 2, p: 1.5, q: 2.5}
        let:
          b: -2 * a * p
          c: a * (p^2 + q^2)
          D: b^2 - 4 * a * c
        prompt: |
          The roots of $@{poly([a, b, c])} = 0$ are $p \pm qi$, with $q > 0$. What is $q$?
        number:
          answer: sqrt(-D) / (2 * a)
          slips:
            - value: sqrt(-D)
              why: That divides only the real part by $2a$. The bar runs under both.
            - value: sqrt(-D) / 2
              why: That divides by 2, and here $2a$ is @{2 * a}.
        verify: near(answer^2, at("x^2 - 2*p*x + p^2 + q^2", p))
        steps:
          - title: Find the discriminant
            text: |
              Its sign confirms that the roots are nonreal.
              $$@{b}^2 - 4(@{a})(@{c}) = @{D}$$
          - title: Put its root into the formula
            text: |
              The root of @{D} is $@{sqrt(-D)}i$.
              $$x = \frac{@{-b} \pm @{sqrt(-D)}i}{@{2 * a}}$$
          - title: Divide both terms
            text: |
              That gives $x = @{p} \pm @{q}i$, so $q = @{q}$.
        takeaway: Divide the imaginary part by 2a as well as the real part.
      - id: least-constant
        title: The least constant with no real roots
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 8}
          - {a: 3, b: 12}
          - {a: 5, b: 10}
        let:
          t: b^2 / (4 * a)
        prompt: |
          What is the least **integer** $k$ for which $@{a}x^2 + @{b}x + k = 0$ has no real roots?
        number:
          answer: t + 1
          slips:
            - value: t
              why: That makes the discriminant zero, which still gives one real root.
        verify: answer == 1 - min(map(-10:10, f(x) = a * x^2 + b * x))
        steps:
          - title: Translate the condition on the roots
            text: |
              The discriminant must be strictly negative.
              $$@{b^2} - @{4 * a}k < 0$$
          - title: Solve the inequality
            text: |
              It says that $@{4 * a}k > @{b^2}$, so $k > @{t}$.
          - title: Take the first integer past the boundary
            text: |
              At $k = @{t}$ the parabola still touches the axis, so the answer is @{t + 1}.
        takeaway: No real roots needs a discriminant below zero, not equal to it.
      - id: equation-from-one-root
        title: A quadratic from one complex root
        skill: 6
        kind: chain
        variants:
          - {p: 3, q: 2}
          - {p: 2, q: 5}
          - {p: -4, q: 3}
        prompt: |
          The equation $x^2 + bx + c = 0$ has real coefficients, and one root is $@{p} + @{q}i$. What is $c$?
        number:
          answer: p^2 + q^2
          slips:
            - value: p^2 - q^2
              why: That squares $@{q}i$ to get $+@{q^2}$, and it is $-@{q^2}$.
        verify: z = p + q * i; near(im((z^2 + answer) / z), 0)
        steps:
          - title: Name the other root
            text: |
              With real coefficients it is the conjugate, so both satisfy $x @{signed(-p)} = \pm @{q}i$.
          - title: Square to remove the imaginary unit
            text: |
              Either sign gives the same equation.
              $$@{factor(p)}^2 = -@{q^2}$$
          - title: Expand into standard form
            text: |
              This is $@{poly([1, -2 * p, p^2 + q^2])} = 0$, so $c = @{p^2 + q^2}$.
        takeaway: One nonreal root fixes both roots of a quadratic with real coefficients.
