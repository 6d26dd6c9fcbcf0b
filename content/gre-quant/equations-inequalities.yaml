skills:
  - Expand, factor and simplify with the standard identities
  - Solve a linear system for one variable or for a combination
  - Solve a quadratic equation and consider both roots
  - Solve an exponential equation by using a common base
  - Find the values that satisfy linear and absolute value inequalities
  - Compare two expressions by doing the same thing to both
lessons:
  - id: identities-and-systems
    title: Identities and Systems
    cards:
      - title: Three identities to know on sight
        text: |
          $$\begin{aligned} (a + b)^2 &= a^2 + 2ab + b^2 \\ (a - b)^2 &= a^2 - 2ab + b^2 \\ a^2 - b^2 &= (a + b)(a - b) \end{aligned}$$
          They let you move between sums, products and squares without finding the letters. If $a + b = 7$ and $ab = 5$, squaring the sum gives $a^2 + 10 + b^2 = 49$, so $a^2 + b^2 = 39$.

          In a fraction, factor first. Only whole factors cancel, never single terms, and $b - a$ is $-(a - b)$.
      - title: Aim at what is asked
        text: |
          You may add equations, subtract them, or multiply one by a number. Before solving for each letter, see whether one of those moves gives the wanted combination at once.

          Suppose $4x + 3y = 25$ and $3x + 4y = 24$. Adding gives $7x + 7y = 49$, so $x + y = 7$. Subtracting gives $x - y = 1$, which also shows that $x$ is the greater.
      - title: Too few equations may be enough
        text: |
          Two linear equations cannot fix three unknowns, but they do fix some combinations of them. Take
          $$\begin{aligned} x + 2y + 3z &= 14 \\ 3x + 2y + z &= 10 \end{aligned}$$
          No letter can be found. Yet adding gives $x + y + z = 6$, and subtracting gives $z - x = 2$. Do not answer "cannot be determined" until you have tried to build the wanted expression from multiples of the equations.
    problems:
      - id: four-quotients
        title: Quotients that look alike
        skill: 1
        variants:
          - {k: 3}
          - {k: 5}
        prompt: |
          Given that $x > @{k}$, match each expression to its simplest form.
        match:
          - left: $\frac{x^2 - @{k^2}}{x - @{k}}$
            right: $x + @{k}$
            why: The numerator is a difference of squares, and its factor $x - @{k}$ cancels.
          - left: $\frac{x^2 - @{2 * k}x + @{k^2}}{x - @{k}}$
            right: $x - @{k}$
            why: The numerator is the square of the denominator.
          - left: $\frac{@{k^2} - x^2}{x + @{k}}$
            right: $@{k} - x$
            why: The numerator is $(@{k} - x)(@{k} + x)$, and the sum cancels.
          - left: $\frac{x^2 - @{k^2}}{@{k} - x}$
            right: $-x - @{k}$
            why: The denominator is the opposite of $x - @{k}$, so canceling leaves a minus sign.
        steps:
          - title: Factor the numerators
            text: |
              Only factors can cancel.
              $$x^2 - @{k^2} = (x + @{k})(x - @{k})$$
              $$x^2 - @{2 * k}x + @{k^2} = (x - @{k})^2$$
              $$@{k^2} - x^2 = (@{k} + x)(@{k} - x)$$
          - title: Cancel the factors that match exactly
            text: |
              Dividing the first two by $x - @{k}$ leaves $x + @{k}$ and $x - @{k}$. Dividing the third by $x + @{k}$ leaves $@{k} - x$.
          - title: Handle the reversed difference
            text: |
              Since $@{k} - x = -(x - @{k})$, the remaining quotient is
              $$\frac{(x + @{k})(x - @{k})}{-(x - @{k})} = -x - @{k}$$
        takeaway: Factor before you cancel, and treat a reversed difference as a factor of negative one.
      - id: squares-and-a-difference
        title: A quadratic system that is really linear
        skill: 1
        kind: chain
        variants:
          - {D: 84, k: 6}
          - {D: 60, k: 4}
          - {D: 16, k: 8}
        let:
          S: D / k
        prompt: |
          If $x^2 - y^2 = @{D}$ and $x - y = @{k}$, what is the value of $y$?
        number:
          answer: (S - k) / 2
          slips:
            - value: (S + k) / 2
              why: That is $x$, which comes from adding the two linear equations.
            - value: S - k
              why: That is $2y$. Subtracting $-y$ from $y$ leaves two of them.
        verify: near((answer + k)^2 - answer^2, D)
        steps:
          - title: Factor the difference of squares
            text: |
              One of its factors is already known.
              $$(x + y)(x - y) = @{D}$$
          - title: Divide by the known factor
            text: |
              With $x - y = @{k}$, the other factor is
              $$x + y = \frac{@{D}}{@{k}} = @{S}$$
          - title: Eliminate x
            text: |
              Subtract $x - y = @{k}$ from that equation.
              $$2y = @{S} - @{k} = @{S - k}$$
              So $y = @{(S - k) / 2}$.
        takeaway: A difference of squares and one of its factors give you the other factor.
      - id: cyclic-system
        title: An average from three equations
        skill: 2
        variants:
          - {k: 2, a: 13, b: 22, c: 19}
          - {k: 3, a: 17, b: 41, c: 26}
          - {k: 4, a: 9, b: 32, c: 19}
        let:
          T: a + b + c
        prompt: |
          $$\begin{aligned} x + @{k}y &= @{a} \\ y + @{k}z &= @{b} \\ z + @{k}x &= @{c} \end{aligned}$$
          What is the average (arithmetic mean) of $x$, $y$ and $z$?
        number:
          answer: T / (k + 1) / 3
          slips:
            - value: T / (k + 1)
              why: That is the sum $x + y + z$. The average is a third of it.
            - value: T / k / 3
              why: That counts each letter @{k} times. Each also appears once on its own, making @{k + 1}.
        verify: near(answer, mean(inv([[1, k, 0], [0, 1, k], [k, 0, 1]]) * [a, b, c]))
        steps:
          - title: Look at how often each letter appears
            text: |
              An average needs only the sum. Each letter appears once alone and once multiplied by @{k}, so adding the equations treats all three alike.
          - title: Add the three equations
            text: |
              The right sides total @{T}.
              $$\begin{aligned} @{k + 1}(x + y + z) &= @{T} \\ x + y + z &= @{T / (k + 1)} \end{aligned}$$
          - title: Turn the sum into an average
            text: |
              There are three numbers, so their average is $@{T / (k + 1)}/3 = @{T / (k + 1) / 3}$.
        takeaway: When a system treats its variables alike, add all the equations.
      - id: two-equations-three-letters
        title: Comparing two of three unknowns
        skill: 2
        kind: chain
        variants:
          - {p: 31, q: 17, key: b}
          - {p: 26, q: 13, key: equal}
          - {p: 29, q: 10, key: a}
        let:
          d: (p - 2 * q) / 3
        prompt: |
          $$\begin{aligned} 5x + 6y + z &= @{p} \\ x + 3y + 2z &= @{q} \end{aligned}$$
          Given these equations, compare the quantities.

          **Quantity A:** $x$

          **Quantity B:** $z$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That doubles only the left side of the second equation. Its right side becomes @{2 * q}, which gives $x - z = @{d}$.
            - id: b
              text: Quantity B is greater
              why: A larger coefficient on $x$ does not make $x$ the smaller number. Removing $y$ gives $x - z = @{d}$.
            - id: equal
              text: The two quantities are equal
              why: Removing $y$ gives $x$ and $z$ coefficients of the same size, but the right side is $@{p - 2 * q}$, not 0.
            - id: unknown
              text: The relationship cannot be determined
              why: Two equations cannot fix three unknowns, but these do fix the difference $x - z$.
        verify: 'gap(v) = v[1] - v[2]; s = map(-5:5, f(y) = sign(round(gap(inv([[5, 1], [1, 2]]) * [p - 6 * y, q - 3 * y]), 8))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Prepare to remove the letter that is not compared
            text: |
              Neither quantity involves $y$. Doubling the second equation makes the $y$ terms match.
              $$2x + 6y + 4z = @{2 * q}$$
          - title: Subtract from the first equation
            text: |
              The $y$ terms cancel, and what is left is a multiple of the difference we need.
              $$\begin{aligned} 3x - 3z &= @{p - 2 * q} \\ x - z &= @{d} \end{aligned}$$
          - title: Read the sign of the difference
            text: |
              The values of $x$ and $z$ change with $y$, but their difference is always @{key == "a" ? "positive. Quantity A is greater" : key == "b" ? "negative. Quantity B is greater" : "zero. The quantities are equal"}.
        takeaway: A comparison needs only the sign of a difference, which may be fixed even when the variables are not.
      - id: reciprocal-fourth-powers
        title: A number and its reciprocal, to the fourth
        skill: 1
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        let:
          s: k^2 + 2
        prompt: |
          If $x - \dfrac{1}{x} = @{k}$, what is the value of $x^4 + \dfrac{1}{x^4}$?
        number:
          answer: s^2 - 2
          slips:
            - value: k^4
              why: That raises each term to the fourth power separately, which loses the middle term of both squarings.
            - value: s^2
              why: That forgets the middle term in the second squaring. It is 2, and it must be taken away.
            - value: s^2 + 2
              why: That adds 2 both times. The second expression squared is a sum, so its middle term must be subtracted.
            - value: (k^2 - 2)^2 - 2
              why: That subtracts 2 both times. The first expression squared is a difference, so 2 must be added.
        verify: 'r = root(f(x) = x - 1 / x - k, 1, 10); near(answer, r^4 + 1 / r^4)'
        steps:
          - title: Square the equation instead of solving it
            text: |
              A number times its reciprocal is 1, so the middle term is just $-2$.
              $$x^2 - 2 + \frac{1}{x^2} = @{k^2}$$
              Adding 2 gives $x^2 + \dfrac{1}{x^2} = @{s}$.
          - title: Square again to reach fourth powers
            text: |
              This time a sum is squared, so the middle term is $+2$.
              $$x^4 + 2 + \frac{1}{x^4} = @{s}^2 = @{s^2}$$
          - title: Remove the middle term
            text: |
              Subtract 2 from both sides.
              $$x^4 + \frac{1}{x^4} = @{s^2} - 2 = @{s^2 - 2}$$
        takeaway: Squaring a number plus or minus its reciprocal gives a constant middle term, so you never need the number itself.
      - id: one-of-each
        title: Three prices from two receipts
        skill: 2
        kind: chain
        variants:
          - {P: 49, Q: 69}
          - {P: 59, Q: 83}
          - {P: 41, Q: 58}
        prompt: |
          At a shop with fixed prices, 3 pens, 5 folders and 7 markers cost \$@{P}, while 4 pens, 7 folders and 10 markers cost \$@{Q}. What is the total cost of 1 pen, 1 folder and 1 marker?
        choice:
          show: '@{money(it, 0)}'
          right: {value: 3 * P - 2 * Q}
          wrong:
            - value: Q - P
              why: That is the difference between the orders, which is 1 pen, 2 folders and 3 markers.
            - value: 2 * P - Q
              why: That removes the difference between the orders only once, which leaves 2 pens, 3 folders and 4 markers.
            - value: 3 * Q - 4 * P
              why: That eliminates the pens, and what remains is the cost of 1 folder and 2 markers.
            - value: '0'
              text: It cannot be determined
              why: The separate prices cannot be found, but their sum is a combination of the two orders.
        verify: 'total(m) = m + sum(inv([[3, 5], [4, 7]]) * [P - 7 * m, Q - 10 * m]); near(answer, total(2)) and near(answer, total(3))'
        steps:
          - title: Write an equation for each order
            text: |
              Let $p$, $f$ and $m$ be the three prices in dollars.
              $$\begin{aligned} 3p + 5f + 7m &= @{P} \\ 4p + 7f + 10m &= @{Q} \end{aligned}$$
              These cannot fix three prices, so aim straight for $p + f + m$.
          - title: Subtract to get a smaller bundle
            text: |
              The second order minus the first is
              $$p + 2f + 3m = @{Q - P}$$
          - title: Remove that bundle until one of each is left
            text: |
              Two such bundles are 2 pens, 4 folders and 6 markers, exactly one of each fewer than the first order.
              $$p + f + m = @{P} - 2(@{Q - P}) = @{3 * P - 2 * Q}$$
        takeaway: Before deciding that there are too few equations, try to build the wanted total from multiples of them.
  - id: quadratics-and-exponents
    title: Quadratic and Exponential Equations
    cards:
      - title: Keep both roots
        text: |
          Move everything to one side and factor. A product is zero only when a factor is zero, so $x^2 + x - 6 = (x + 3)(x - 2)$ is zero at $-3$ and at 2. Unless something rules one out, **either** may be the value of $x$.

          Expanding $(x - r)(x - s)$ shows a shortcut. In $x^2 + bx + c = 0$, the roots add to $-b$ and multiply to $c$. If $x^2$ has a coefficient, divide by it first.
      - title: Squaring can add a false root
        text: |
          Squaring both sides forgets their signs, so check each result in the original equation.

          From $\sqrt{x} = x - 6$ we get $x = x^2 - 12x + 36$, whose roots are 4 and 9. With 9, both sides are 3. With 4, the left side is 2 and the right side is $-2$. A square root sign never gives a negative value, so only 9 is a solution.
      - title: Make the bases match
        text: |
          If two powers of one base greater than 1 are equal, their exponents are equal. To solve $25^x = 125$, write $5^{2x} = 5^3$, so $x = 1.5$.

          This works only with a **single** power on each side. If powers are added or subtracted, factor out the smallest first. The equation $2^{x+1} + 2^x = 48$ becomes $2^x(2 + 1) = 48$, so $2^x = 16$ and $x = 4$.
    problems:
      - id: reciprocal-base
        title: Powers of a number and of a fraction
        skill: 4
        variants:
          - {b: 2, u: 4, v: 1}
          - {b: 3, u: 7, v: 3}
          - {b: 5, u: 1, v: 4}
        prompt: |
          If $@{b^3}^{x - @{u}} = \left(\dfrac{1}{@{b^2}}\right)^{x + @{v}}$, what is the value of $x$?
        number:
          answer: (3 * u - 2 * v) / 5
          slips:
            - value: 3 * u + 2 * v
              why: That writes $1/@{b^2}$ as $@{b}^2$. A reciprocal has a negative exponent.
            - value: (3 * u + 2 * v) / 5
              why: That multiplies the @{v} by 2 instead of by $-2$.
        verify: near((b^3)^(answer - u) * (b^2)^(answer + v), 1)
        steps:
          - title: Find a base that both sides share
            text: |
              Both are powers of @{b}, since $@{b^3} = @{b}^3$ and $\tfrac{1}{@{b^2}} = @{b}^{-2}$.
          - title: Rewrite each side as one power
            text: |
              A power of a power multiplies the whole exponent.
              $$@{b}^{3x - @{3 * u}} = @{b}^{-2x - @{2 * v}}$$
          - title: Set the exponents equal
            text: |
              Equal powers of @{b} have equal exponents.
              $$\begin{aligned} 3x - @{3 * u} &= -2x - @{2 * v} \\ 5x &= @{3 * u - 2 * v} \\ x &= @{(3 * u - 2 * v) / 5} \end{aligned}$$
        takeaway: A fraction such as one ninth is a power with a negative exponent, so it can share a base with whole numbers.
      - id: the-other-root
        title: One root given, one to find
        skill: 3
        variants:
          - {a: 2, c: -15, r: 3}
          - {a: 4, c: -14, r: -2}
          - {a: 5, c: 12, r: 4}
        let:
          s: c / (a * r)
        prompt: |
          In the equation $@{a}x^2 + kx @{signed(c)} = 0$, the letter $k$ is a constant. One solution is $x = @{r}$. What is the other solution?
        number:
          answer: s
          slips:
            - value: c / r
              why: That makes the roots multiply to $@{c}$. The equation must first be divided by @{a}.
            - value: -a * (r + s)
              why: That is the value of $k$, not the other solution.
            - value: -s
              why: That reads the number in the second factor as the root, without changing its sign.
        verify: 'k = root(f(t) = a * r^2 + t * r + c, -50, 50); near(a * answer^2 + k * answer, -c) and answer != r'
        steps:
          - title: Use the fact that does not involve k
            text: |
              After dividing the equation by @{a}, the constant term is the product of the two roots. That product is $@{c}/@{a} = @{c / a}$.
          - title: Divide by the known root
            text: |
              The other root $s$ must complete the product.
              $$s = \frac{@{c / a}}{@{r}} = @{s}$$
          - title: Check by expanding the factors
            text: |
              The roots correspond to $@{factor(r)}(@{poly([a, -a * s])})$. This expands to $@{poly([a, round(-a * (r + s), 6), c])}$, which has the required first and last terms.
        takeaway: The roots of a quadratic multiply to its constant term divided by its leading coefficient.
      - id: root-equation
        title: An equation with a square root
        skill: 3
        kind: chain
        variants:
          - {m: 3, a: 10, b: 6, lo: 2, hi: 13}
          - {m: 3, a: 19, b: 3, lo: -1, hi: 10}
          - {m: 2, a: 7, b: 4, lo: 1, hi: 9}
        prompt: |
          What is the sum of all real solutions of $\sqrt{@{m}x + @{a}} = x - @{b}$?
        choice:
          show: '$@{it}$'
          right: {value: hi}
          wrong:
            - value: lo + hi
              why: That adds both roots of the squared equation. At $x = @{lo}$ the right side is negative, so it cannot equal a square root.
            - value: lo
              why: That keeps the wrong root. At $x = @{lo}$ the two sides are opposites.
            - value: -lo - hi
              why: That is the middle coefficient of the squared equation, with its sign unchanged and neither root checked.
            - value: -(a + b) / (m - 1)
              why: That removes the root sign without squaring the right side.
        verify: 'answer == sum(filter(-2:40, f(x) = near(sqrt(m * x + a), x - b)))'
        steps:
          - title: Square both sides
            text: |
              This removes the root. The right side gains a middle term.
              $$@{m}x + @{a} = @{poly([1, -2 * b, b^2])}$$
          - title: Collect the terms and factor
            text: |
              With zero on one side, each factor gives a candidate.
              $$\begin{aligned} @{poly([1, -2 * b - m, b^2 - a])} &= 0 \\ @{factor(lo)}@{factor(hi)} &= 0 \end{aligned}$$
          - title: Test each candidate in the original
            text: |
              At $x = @{hi}$, the left side is $\sqrt{@{m * hi + a}} = @{hi - b}$ and so is the right. At $x = @{lo}$, the left side is @{b - lo} but the right is $@{lo - b}$. The only solution, and so the sum, is @{hi}.
        takeaway: After squaring an equation, keep only the roots that satisfy the original.
      - id: difference-of-powers-equation
        title: An unknown exponent in two terms
        skill: 4
        kind: chain
        variants:
          - {b: 3, k: 7}
          - {b: 5, k: 6}
          - {b: 2, k: 9}
        let:
          c: b^2 - 1
        prompt: |
          If $@{b}^{x+1} - @{b}^{x-1} = @{b * c} \cdot @{b^2}^@{k}$, what is the value of $x$?
        choice:
          show: '@{it}'
          right: {value: 2 * k + 2}
          wrong:
            - value: 2 * k + 1
              why: That is the value of $x - 1$, the exponent that was factored out.
            - value: 2 * k
              why: That matches the right side's exponent with $x + 1$. The power left after factoring is $@{b}^{x-1}$.
            - value: k + 2
              why: That treats $@{b^2}^@{k}$ as $@{b}^@{k}$. Changing the base to @{b} doubles the exponent.
            - value: k + 4
              why: That writes $(@{b}^2)^@{k}$ as $@{b}^@{k + 2}$. A power of a power multiplies the exponents.
        verify: near(b^(answer + 1) - b^(answer - 1), b * (b^2 - 1) * (b^2)^k)
        steps:
          - title: Factor the smaller power out of the left side
            text: |
              The exponents differ by 2, so $@{b}^{x+1}$ is @{b^2} times $@{b}^{x-1}$. The left side is
              $$@{b}^{x-1}(@{b^2} - 1) = @{c} \cdot @{b}^{x-1}$$
          - title: Put the right side in the same form
            text: |
              Since $@{b * c} = @{c} \cdot @{b}$ and $@{b^2}^@{k} = @{b}^@{2 * k}$, the right side is
              $$@{c} \cdot @{b} \cdot @{b}^@{2 * k} = @{c} \cdot @{b}^@{2 * k + 1}$$
          - title: Cancel and match the exponents
            text: |
              Dividing by @{c} leaves a single power of @{b} on each side. So $x - 1 = @{2 * k + 1}$, and $x = @{2 * k + 2}$.
        takeaway: Factor a sum or difference of powers into a single power before you match exponents.
      - id: roots-against-roots
        title: Solutions of two quadratics
        skill: 3
        kind: chain
        variants:
          - {p: -5, r: -4, q: -7, s: 1, key: b}
          - {p: 9, r: 3, q: -2, s: 3, key: unknown}
          - {p: -3, r: 2, q: -5, s: -4, key: a}
        let:
          xl: min(p / 2, r)
          xh: max(p / 2, r)
          yl: min(q / 3, s)
          yh: max(q / 3, s)
        prompt: |
          $$\begin{aligned} @{poly([2, -2 * r - p, p * r])} &= 0 \\ @{poly([3, -3 * s - q, q * s], "y")} &= 0 \end{aligned}$$
          Given these equations, compare the quantities.

          **Quantity A:** $x$

          **Quantity B:** $y$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: '@{key == "b" ? "That reverses the signs of the roots" : "That overlooks the root that the equations share"}. The pair $x = @{frac(xl)}$, $y = @{frac(yh)}$ is allowed.'
            - id: b
              text: Quantity B is greater
              why: That takes the numbers in the factors as the roots, without changing their signs. The pair $x = @{frac(xh)}$, $y = @{frac(yl)}$ is allowed.
            - id: equal
              text: The two quantities are equal
              why: Both expressions equal zero, but that does not tie $x$ to $y$. They can be $@{frac(xh)}$ and $@{frac(yl)}$.
            - id: unknown
              text: The relationship cannot be determined
              why: Each letter has two possible values, but all four pairings give the same result.
        verify: 'X = filter(-60:60, f(n) = 2 * n^2 - 6 * (2 * r + p) * n + 36 * p * r == 0); Y = filter(-60:60, g(n) = 3 * n^2 - 6 * (3 * s + q) * n + 36 * q * s == 0); answer == (min(X) > max(Y) ? "a" : max(X) < min(Y) ? "b" : "unknown")'
        steps:
          - title: Find both values of x
            text: |
              The leading 2 means that one factor starts with $2x$.
              $$(2x @{signed(-p)})@{factor(r)} = 0$$
              So $x$ is $@{frac(xl)}$ or $@{frac(xh)}$.
          - title: Find both values of y
            text: |
              Here one factor starts with $3y$.
              $$(3y @{signed(-q)})@{factor(s, "y")} = 0$$
              So $y$ is $@{frac(yl)}$ or $@{frac(yh)}$.
          - title: Check the pairing that comes closest
            text: |
              Either $x$ may go with either $y$. The closest pair is $x = @{frac(key == "b" ? xh : xl)}$ and $y = @{frac(key == "b" ? yl : yh)}$. @{key == "unknown" ? "These tie, while Quantity A is greater in the other three pairings, so the relationship cannot be determined" : key == "a" ? "Quantity A is greater even here, so it is greater in every case" : "Quantity B is greater even here, so it is greater in every case"}.
        takeaway: Two possible values do not always mean "cannot be determined", so test every pairing.
      - id: integer-root-coefficients
        title: How many middle coefficients work
        skill: 3
        kind: chain
        variants:
          - {c: 36}
          - {c: 64}
          - {c: 144}
        let:
          small: filter(1:(sqrt(c) - 1), f(x) = mod(c, x) == 0)
          n: count(small)
          sums: map(small, g(x) = x + c / x)
        prompt: |
          For how many values of the constant $k$ does the equation $x^2 + kx + @{c} = 0$ have two different integer solutions?
        choice:
          show: '@{it}'
          right: {value: 2 * n}
          wrong:
            - value: n
              why: That uses only positive solutions. Two negative integers also have a positive product.
            - value: n + 1
              why: That counts every positive factor pair, including the equal pair, and leaves out the negative pairs.
            - value: 2 * n + 2
              why: That includes $k = \pm @{2 * sqrt(c)}$, where the two solutions are the same number.
            - value: 4 * n
              why: That counts each pair of solutions in both orders, but swapping them gives the same $k$.
        verify: 'answer == countOf(f(k) = k^2 > 4 * c and round(sqrt(abs(k^2 - 4 * c)))^2 == k^2 - 4 * c, -200, 200)'
        steps:
          - title: Relate the solutions to the coefficients
            text: |
              If the solutions are $r$ and $s$, the left side is $(x - r)(x - s)$. So $rs = @{c}$ and $k = -(r + s)$.
          - title: List the pairs of different positive factors
            text: |
              The smaller factor can be @{small}. The pair @{sqrt(c)} and @{sqrt(c)} is ruled out because the solutions must differ. The sums of the pairs are @{sums}, all different.
          - title: Allow for negative solutions
            text: |
              Changing both signs keeps the product and reverses the sum. Each pair therefore gives one positive and one negative $k$, for $2 \times @{n} = @{2 * n}$ values.
        takeaway: Integer roots are factor pairs of the constant term, and negative pairs count too.
  - id: inequalities-and-comparisons
    title: Inequalities and Comparisons
    cards:
      - title: Inequalities and ranges
        text: |
          Solve an inequality like an equation, but **reverse** the sign when you multiply or divide by a negative number. From $-2x > 8$ it follows that $x < -4$.

          When two variables each lie in a range, the extremes of their product come from the ends. Test all four pairings. If $-3 \le x \le 2$ and $-1 \le y \le 5$, the ends give 3, $-15$, $-2$ and 10, so $-15 \le xy \le 10$.
      - title: Absolute value gives two conditions
        text: |
          The statement $|u| < c$ means $-c < u < c$, and both halves must hold. This is so even if $c$ contains the variable. The statement $|u| > c$ means $u < -c$ or $u > c$.

          For example, $|x - 4| \le 3$ says that $x$ is within 3 of 4, so $1 \le x \le 7$. The center of the range is 4 and its half-width is 3.
        figures:
          - alt: A number line shaded from 1 to 7, with both ends included.
            diagram: |
              numberline -1..9
              interval 1..7
      - title: Simplify both quantities together
        text: |
          Treat a comparison as an inequality whose sign is hidden. You may add or subtract anything on both sides, and multiply or divide both by anything known to be **positive**. Never divide by an expression that could be zero or negative.

          A dependable plan is to factor $A - B$ and study its sign. For $x^2 + 9$ against $6x$, the difference is $(x - 3)^2$. That is positive except at $x = 3$, where it is zero, so the relationship cannot be determined unless 3 is ruled out.
    problems:
      - id: range-through-an-equation
        title: A limit passed from one variable to another
        skill: 5
        variants:
          - {a: 2, b: 3, c: 7, k: 5}
          - {a: 3, b: 4, c: 10, k: -2}
          - {a: 5, b: 2, c: -9, k: 3}
        let:
          t: (c - b * k) / a
        prompt: |
          If $@{a}x + @{b}y = @{c}$ and $y > @{k}$, which of the following describes all possible values of $x$?
        choice:
          show: '$x @{it[1] > 0 ? ">" : "<"} @{frac(it[2])}$'
          right: {value: '[-1, t]'}
          wrong:
            - value: '[1, t]'
              why: That keeps the direction of the sign after dividing by a negative. As $y$ grows, $x$ must shrink.
            - value: '[-1, -t]'
              why: That reverses the inequality but drops the minus sign of $-@{a}$ from the quotient.
            - value: '[1, -t]'
              why: That divides by @{a} and ignores the minus sign in front of it.
            - value: '[-1, (c - k) / a]'
              why: That replaces $@{b}y$ with $@{k}$ instead of with $@{b * k}$.
        verify: 'everywhere(f(x) = ((c - a * x) / b > k) == (answer[1] * (x - answer[2]) > 0), -20, 20)'
        steps:
          - title: Make the inequality match a term of the equation
            text: |
              The equation contains $@{b}y$. Multiplying $y > @{k}$ by the positive number @{b} gives $@{b}y > @{b * k}$.
          - title: Replace that term
            text: |
              The equation says $@{b}y = @{c} - @{a}x$, so
              $$\begin{aligned} @{c} - @{a}x &> @{b * k} \\ -@{a}x &> @{b * k - c} \end{aligned}$$
          - title: Divide by the negative coefficient
            text: |
              Dividing by $-@{a}$ reverses the sign and gives $x < @{t}$. That makes sense, because a fixed total leaves less for $x$ when $y$ is larger.
        takeaway: When two positive multiples have a fixed sum, a lower limit on one variable is an upper limit on the other.
      - id: two-products-compared
        title: Two products of binomials
        skill: 6
        variants:
          - {a: 7, b: -3, c: 5, d: -1, key: b}
          - {a: 6, b: -2, c: 4, d: -3, key: unknown}
          - {a: -4, b: -5, c: -2, d: -7, key: a}
        let:
          m: a + b - c - d
        prompt: |
          Given that $x$ is a real number, compare the quantities.

          **Quantity A:** $@{factor(-a)}@{factor(-b)}$

          **Quantity B:** $@{factor(-c)}@{factor(-d)}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Holding the largest constant does not make a product larger. At $x = -10$, Quantity A is @{(a - 10) * (b - 10)} and Quantity B is @{(c - 10) * (d - 10)}.
            - id: b
              text: Quantity B is greater
              why: That comes from a sign error or from too few tests. At $x = 10$, Quantity A is @{(a + 10) * (b + 10)} and Quantity B is @{(c + 10) * (d + 10)}.
            - id: equal
              text: The two quantities are equal
              why: 'Two of the three terms match after expanding, but the @{m == 0 ? "constant" : "middle"} terms do not.'
            - id: unknown
              text: The relationship cannot be determined
              why: Both quantities vary with $x$, but every term containing $x$ cancels from the comparison.
        verify: 's = map(-12:12, f(x) = sign((x + a) * (x + b) - (x + c) * (x + d))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Expand both products
            text: |
              Expanded forms show what the quantities have in common.
              $$\begin{aligned} A &= @{poly([1, a + b, a * b])} \\ B &= @{poly([1, c + d, c * d])} \end{aligned}$$
          - title: Subtract what they share
            text: |
              Subtracting is safe whatever the sign of $x$.
              $$A - B = @{m == 0 ? a * b - c * d : poly([m, a * b - c * d])}$$
          - title: Decide whether the sign can change
            text: |
              @{key == "unknown" ? "The difference is the variable itself, which may be positive, zero or negative. The relationship cannot be determined" : key == "a" ? "The difference is a positive constant, so Quantity A is always greater" : "The difference is a negative constant, so Quantity B is always greater"}.
        takeaway: Subtract the terms that both quantities share, and see whether any variable survives.
      - id: constants-from-a-range
        title: Rebuilding an absolute value inequality
        skill: 5
        kind: chain
        variants:
          - {a: 2, lo: -3, hi: 8}
          - {a: 4, lo: -1, hi: 6}
          - {a: 3, lo: -7, hi: 3}
        let:
          k: a * (lo + hi) / 2
          m: a * (hi - lo) / 2
        prompt: |
          The solutions of $|@{a}x - k| \le m$, where $k$ and $m$ are constants, are exactly the numbers with $@{lo} \le x \le @{hi}$. What is the value of $m$?
        number:
          answer: m
          slips:
            - value: (hi - lo) / 2
              why: That is the half-width of the range for $x$. The bars hold $@{a}x$, whose range is @{a} times as wide.
            - value: 2 * m
              why: That is the full width of the range for $@{a}x$. The distance from its center to an end is half of that.
            - value: k
              why: That is $k$, the center of the range for $@{a}x$.
        verify: 'center = a * hi - answer; everywhere(f(x) = (abs(a * x - center) <= answer) == (x >= lo and x <= hi), -20, 20)'
        steps:
          - title: Find the range of the term inside the bars
            text: |
              The inequality says that $@{a}x$ is within $m$ of $k$. Multiply the given range by @{a}.
              $$@{a * lo} \le @{a}x \le @{a * hi}$$
          - title: Locate the center
            text: |
              The number $k$ is equally far from both ends.
              $$k = \frac{@{a * lo} + @{a * hi}}{2} = @{k}$$
          - title: Measure from the center to an end
            text: |
              That is the greatest distance allowed.
              $$m = @{a * hi} - @{par(k)} = @{m}$$
        takeaway: An absolute value inequality names the center and the half-width of a range.
      - id: least-product
        title: The least value of a product
        skill: 5
        kind: chain
        variants:
          - {a: -2, b: 5, c: 1, d: 3}
          - {a: 3, b: 5, c: -1, d: 4}
          - {a: -1, b: 4, c: 2, d: 7}
        let:
          x1: a - b
          x2: a + b
          y1: c - d
          y2: c + d
        prompt: |
          If $|x @{signed(-a)}| \le @{b}$ and $|y @{signed(-c)}| \le @{d}$, what is the least possible value of $xy$?
        choice:
          show: '$@{it}$'
          right: {value: 'min(x1 * y2, x2 * y1)'}
          wrong:
            - value: x1 * y1
              why: That multiplies the two least values, but two negatives give a positive product.
            - value: max(x1 * y2, x2 * y1)
              why: That is one pairing of a negative end with a positive end. The other pairing is farther below zero.
            - value: -b * d
              why: That treats both ranges as centered at zero.
            - value: a * c
              why: That uses the centers of the ranges, which make the absolute values least but not the product.
        verify: 'X = filter(-20:20, f(x) = abs(x - a) <= b); Y = filter(-20:20, g(y) = abs(y - c) <= d); answer == min(map(X, h(x) = min(x * Y)))'
        steps:
          - title: Turn each condition into a range
            text: |
              Here $x$ is within @{b} of $@{a}$, and $y$ is within @{d} of $@{c}$.
              $$\begin{aligned} @{x1} &\le x \le @{x2} \\ @{y1} &\le y \le @{y2} \end{aligned}$$
          - title: Decide which signs make the product least
            text: |
              The product is negative when the signs differ, and it is most negative when both numbers are far from zero. So pair the low end of one range with the high end of the other.
          - title: Test both such pairings
            text: |
              $$\begin{aligned} (@{x1})(@{y2}) &= @{x1 * y2} \\ (@{x2})(@{y1}) &= @{x2 * y1} \end{aligned}$$
              The lesser of these is $@{min(x1 * y2, x2 * y1)}$.
        takeaway: The extremes of a product come from the ends of the ranges, but not always from matching ends.
      - id: variable-on-both-sides-of-bars
        title: Integers in an absolute value inequality
        skill: 5
        kind: chain
        variants:
          - {a: 7, b: 13}
          - {a: 3, b: 12}
          - {a: 11, b: 17}
        let:
          lo: (a - b) / 3
          hi: a + b
        prompt: |
          How many integers $x$ satisfy $|2x - @{a}| < x + @{b}$?
        choice:
          show: '@{it}'
          right: {value: hi - lo - 1}
          wrong:
            - value: hi - lo + 1
              why: That includes $@{lo}$ and @{hi}, where the two sides are equal.
            - value: hi - lo
              why: That subtracts the endpoints, which counts one of them. Neither is a solution.
            - value: hi - 1
              why: That counts only positive integers. The absolute value cannot be negative, but $x$ can be zero or negative.
            - value: '1000'
              text: Infinitely many
              why: That drops the bars and solves only $2x - @{a} < x + @{b}$. The other half of the condition sets a lower limit.
        verify: answer == countOf(f(x) = abs(2 * x - a) < x + b, -100, 100)
        steps:
          - title: Replace the bars with two conditions
            text: |
              The expression inside must lie between $x + @{b}$ and its opposite.
              $$-x - @{b} < 2x - @{a} < x + @{b}$$
          - title: Solve each half
            text: |
              In the left half, add $x$ and @{a} to both sides to get $@{a - b} < 3x$, so $x > @{lo}$. In the right half, subtract $x$ and add @{a} to get $x < @{hi}$.
          - title: Count the integers strictly between
            text: |
              They run from $@{lo + 1}$ to @{hi - 1}, with both of those included.
              $$@{hi - 1} - (@{lo + 1}) + 1 = @{hi - lo - 1}$$
        takeaway: An absolute value that is less than an expression lies between that expression and its opposite.
      - id: cubes-against-mixed-terms
        title: Two cubic expressions
        skill: 6
        kind: chain
        variants:
          - {cond: 'x + y > 0', key: unknown, u: 2, v: 1, w: 1, z: 1, reading: 'The sum is positive, but nothing keeps the two numbers apart, so the square can be positive or zero.'}
          - {cond: 'x < 0 < x + y', key: a, u: -1, v: 2, w: -2, z: 3, reading: 'The sum is positive. One number is negative, so the other is positive, and they cannot be equal. The square is positive too.'}
          - {cond: 'x < y < -x', key: b, u: -2, v: 1, w: -2, z: -1, reading: 'The left inequality keeps the numbers apart, so the square is positive. The right inequality says that their sum is negative.'}
        prompt: |
          Given that $@{cond}$, compare the quantities.

          **Quantity A:** $x^3 + y^3$

          **Quantity B:** $x^2y + xy^2$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: 'That assumes that @{key == "b" ? "the sum of the two numbers is positive" : "a square is never zero"}. With $x = @{w}$ and $y = @{z}$, the quantities are $@{w^3 + z^3}$ and $@{w * z * (w + z)}$.'
            - id: b
              text: Quantity B is greater
              why: The factor $x - y$ can be negative, but it appears twice. Only a negative $x + y$ could favor Quantity B.
            - id: equal
              text: The two quantities are equal
              why: They match only when $x = y$ or $x = -y$. With $x = @{u}$ and $y = @{v}$, they are $@{u^3 + v^3}$ and $@{u * v * (u + v)}$.
            - id: unknown
              text: The relationship cannot be determined
              why: A tie needs $x = y$ or $x = -y$. The condition rules out both and fixes the sign of $x + y$.
        verify: 'ok(x, y) = cond == "x + y > 0" ? x + y > 0 : cond == "x < y < -x" ? (x < y and y < -x) : (x < 0 and x + y > 0); X(k) = mod(k, 9) - 4; Y(k) = floor(k / 9) - 4; D(x, y) = x^3 + y^3 - x^2 * y - x * y^2; s = map(filter(0:80, f(k) = ok(X(k), Y(k))), g(k) = sign(D(X(k), Y(k)))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Subtract and group the terms
            text: |
              The sign of $A - B$ settles the comparison. Pair $x^3$ with $x^2y$, and $y^3$ with $xy^2$. The difference is
              $$x^2(x - y) - y^2(x - y)$$
          - title: Factor completely
            text: |
              Taking out $x - y$ leaves $x^2 - y^2$, which is $(x - y)(x + y)$.
              $$A - B = (x - y)^2(x + y)$$
          - title: Apply the condition to each factor
            text: |
              We know that $@{cond}$. @{reading} So @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the relationship cannot be determined"}.
          - title: Confirm with two allowed pairs
            text: |
              With $x = @{u}$ and $y = @{v}$, A is $@{u^3 + v^3}$ and B is $@{u * v * (u + v)}$. With $x = @{w}$ and $y = @{z}$, A is $@{w^3 + z^3}$ and B is $@{w * z * (w + z)}$.
        takeaway: Factor the difference of the quantities, then ask whether each factor can be negative or zero.
