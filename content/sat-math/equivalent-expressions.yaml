skills:
  - Multiply and subtract polynomials, and collect like terms
  - Factor by common factors, trinomials and differences of squares
  - Find unknown constants by matching coefficients
  - Rewrite powers and radicals with the exponent rules
  - Simplify and combine rational expressions
  - Solve a formula for one of its variables
lessons:
  - id: expanding-and-factoring
    title: Expanding and Factoring
    cards:
      - title: Every term meets every term
        text: |
          To multiply polynomials, multiply each term of one by each term of the other, then collect like powers. Two products are worth knowing by sight.
          $$\begin{aligned} (a + b)^2 &= a^2 + 2ab + b^2 \\ (a + b)(a - b) &= a^2 - b^2 \end{aligned}$$
          If only one coefficient is wanted, find only the pairs that make that power. In $(x^2 + 3x)(5x - 4)$, the $x^2$-terms are $-4x^2$ and $15x^2$, so the coefficient is 11. When you subtract a product, keep it in parentheses until it is expanded.
      - title: Common factor first, then patterns
        text: |
          Take out whatever all the terms share, and then look again at what is left.
          $$\begin{aligned} 5x^3 - 45x &= 5x(x^2 - 9) \\ &= 5x(x + 3)(x - 3) \end{aligned}$$
          The squares in a difference of squares can be whole groups. For example, $(x + 1)^2 - y^2$ is $(x + 1 + y)(x + 1 - y)$. A sum of squares such as $x^2 + 9$ has no such factors.
      - title: Split the middle term
        text: |
          The trinomial $ax^2 + bx + c$ factors with integers exactly when two integers have **product** $ac$ and **sum** $b$.

          For $3x^2 + 10x - 8$, the product is $-24$ and the sum is 10, so the integers are 12 and $-2$. Split the middle term and factor in pairs.
          $$\begin{aligned} &3x^2 + 12x - 2x - 8 \\ &= 3x(x + 4) - 2(x + 4) \\ &= (3x - 2)(x + 4) \end{aligned}$$
    problems:
      - id: square-minus-product
        title: A square minus a product
        skill: 1
        variants:
          - {a: 3, b: 4, c: 2}
          - {a: 2, b: 7, c: 3}
          - {a: 5, b: 2, c: 6}
        prompt: |
          Which expression is equivalent to the following?
          $$(@{a}x - @{b})^2 - (x + @{c})(x - @{c})$$
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[a^2 - 1, -2 * a * b, b^2 + c^2]'}
          wrong:
            - value: '[a^2 - 1, 0, b^2 + c^2]'
              why: That squares each term of the binomial and loses the middle term, $-@{2 * a * b}x$.
            - value: '[a^2 - 1, -2 * a * b, b^2 - c^2]'
              why: That subtracts only the $x^2$ of the product. Subtracting its $-@{c^2}$ adds @{c^2}.
            - value: '[a^2 - 1, -a * b, b^2 + c^2]'
              why: That counts the product of $@{a}x$ and $-@{b}$ once. It appears twice in the square.
        verify: sameFn(f(x) = answer * [x^2, x, 1], g(x) = (a * x - b)^2 - (x + c) * (x - c))
        steps:
          - title: Expand the square
            text: |
              Its middle term is twice the product of $@{a}x$ and $-@{b}$.
              $$(@{a}x - @{b})^2 = @{poly([a^2, -2 * a * b, b^2])}$$
          - title: Expand the sum times the difference
            text: |
              Here the middle terms are opposites, so they cancel.
              $$(x + @{c})(x - @{c}) = x^2 - @{c^2}$$
          - title: Subtract both terms of the product
            text: |
              The minus sign changes the sign of each.
              $$\begin{aligned} &@{poly([a^2, -2 * a * b, b^2])} - x^2 + @{c^2} \\ &= @{poly([a^2 - 1, -2 * a * b, b^2 + c^2])} \end{aligned}$$
        takeaway: A squared binomial has a middle term, and a sum times a difference does not.
      - id: the-other-factor
        title: Four expressions with one shared factor
        skill: 2
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 4}
        prompt: |
          Each expression is the product of $@{a}x - @{b}$ and one other factor. Match each expression to that other factor.
        match:
          - left: $@{a^2}x^2 - @{b^2}$
            right: $@{a}x + @{b}$
            why: A difference of squares is the difference of the roots times their sum.
          - left: $@{poly([a^2, -2 * a * b, b^2])}$
            right: $@{a}x - @{b}$
            why: Its middle term is twice the product of $@{a}x$ and $-@{b}$, so it is a perfect square.
          - left: $@{a^2}x^2 - @{a * b}x$
            right: $@{a}x$
            why: There is no constant, and both terms share the factor $@{a}x$.
          - left: $@{poly([a^2, a * b, -2 * b^2])}$
            right: $@{a}x + @{2 * b}$
            why: The constants $-@{b}$ and @{2 * b} multiply to $-@{2 * b^2}$, and the cross terms add to $@{a * b}x$.
        steps:
          - title: Use the leading terms
            text: |
              Every expression begins with $@{a^2}x^2$, which is $@{a}x$ times $@{a}x$. So each missing factor has the form $@{a}x + n$.
          - title: Use the constant terms
            text: |
              The product's constant is $-@{b}n$. The constants $-@{b^2}$, $@{b^2}$, $0$ and $-@{2 * b^2}$ therefore need $n$ to be $@{b}$, $-@{b}$, $0$ and $@{2 * b}$.
          - title: Confirm with the middle terms
            text: |
              The cross terms add to $@{a}(n - @{b})x$. Those four values of $n$ give $0$, $-@{2 * a * b}x$, $-@{a * b}x$ and $@{a * b}x$, as they should.
        takeaway: The first and last terms of a product suggest its factors, and the middle term confirms them.
      - id: one-coefficient
        title: One coefficient of a long product
        skill: 1
        variants:
          - {a: 2, b: 5, c: 3, p: 4, q: 6, r: 7}
          - {a: 3, b: 2, c: 8, p: 5, q: 4, r: 3}
          - {a: 4, b: 3, c: 5, p: 2, q: 7, r: 6}
        prompt: |
          $$(@{poly([a, -b, c])})(@{poly([p, q, -r])})$$
          When the given product is written as a polynomial in standard form, what is the coefficient of $x^2$?
        number:
          answer: c * p - a * r - b * q
          slips:
            - value: c * p - a * r
              why: That misses the product of the two $x$-terms, which is also an $x^2$-term.
            - value: -b * q
              why: That uses only the two $x$-terms. Each $x^2$-term times the other factor's constant counts too.
        verify: near(2 * answer, slope(f(x) = (a * x^2 - b * x + c) * (p * x^2 + q * x - r), 0, 2), 0.001)
        steps:
          - title: List the pairs of terms that give this power
            text: |
              Exponents add when terms multiply. A total of 2 comes from $x^2$ times a constant, $x$ times $x$, or a constant times $x^2$. The other six products can be skipped.
          - title: Multiply those pairs
            text: |
              Each term takes its sign along.
              $$\begin{aligned} (@{a}x^2)(-@{r}) &= @{-a * r}x^2 \\ (-@{b}x)(@{q}x) &= @{-b * q}x^2 \\ (@{c})(@{p}x^2) &= @{c * p}x^2 \end{aligned}$$
          - title: Collect the three results
            text: |
              They are like terms, so their coefficients add.
              $$-@{a * r} - @{b * q} + @{c * p} = @{c * p - a * r - b * q}$$
        takeaway: To find one coefficient of a product, multiply only the pairs whose exponents add to that power.
      - id: factor-of-a-cubic
        title: A factor of a cubic
        skill: 2
        kind: chain
        variants:
          - {g: 2, p: 3, q: 4, r: 2, s: 5}
          - {g: 3, p: 2, q: 7, r: 3, s: 2}
          - {g: 5, p: 4, q: 3, r: 2, s: 7}
        let:
          A: p * r
          B: q * r - p * s
          C: q * s
        prompt: |
          Which expression is a factor of the following polynomial?
          $$@{poly([g * A, g * B, -g * C, 0])}$$
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[p, -q]'
              why: That swaps the signs in the two binomials, which gives the middle term the wrong sign.
            - value: '[r, q]'
              why: That pairs @{q} with the wrong $x$-term. With $@{p}x - @{s}$ it would give a middle term of $@{coef(p * q - r * s, "x")}$ in the trinomial.
            - value: '[r, s]'
              why: That puts the minus sign on the @{q} instead of the @{s}, so the trinomial's middle term would be $@{coef(-B, "x")}$.
        verify: u = -answer[2] / answer[1]; abs(p * r * u^3 + (q * r - p * s) * u^2 - q * s * u) < 1e-9
        steps:
          - title: Take out what all three terms share
            text: |
              Each is a multiple of $@{g}x$, and removing it leaves a trinomial.
              $$@{g}x(@{poly([A, B, -C])})$$
          - title: Find the numbers that split the middle term
            text: |
              They must multiply to $@{A}(-@{C}) = @{-A * C}$ and add to $@{B}$. The pair is @{q * r} and $-@{p * s}$.
          - title: Factor the trinomial in pairs
            text: |
              Both pairs turn out to hold the same binomial.
              $$\begin{aligned} &@{A}x^2 + @{q * r}x - @{p * s}x - @{C} \\ &= @{r}x(@{p}x + @{q}) - @{s}(@{p}x + @{q}) \\ &= (@{r}x - @{s})(@{p}x + @{q}) \end{aligned}$$
              Of these two binomials, $@{p}x + @{q}$ is the one offered.
        takeaway: Remove the common factor first, so that the trinomial has the smallest possible numbers.
      - id: hidden-difference-of-squares
        title: Four terms in two variables
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 3}
          - {a: 7, b: 2}
          - {a: 3, b: 4}
        prompt: |
          Which expression is a factor of the following?
          $$x^2 - @{b^2}y^2 - @{2 * a}x + @{a^2}$$
        choice:
          show: '$@{lincomb([1, it[1], it[2]], ["x", "y", ""])}$'
          right: {value: '[b, -a]'}
          wrong:
            - value: '[-b, a]'
              why: That starts from $(x + @{a})^2$, whose middle term is positive, but the expression has $-@{2 * a}x$.
            - value: '[-b, 0]'
              why: That is a factor of $x^2 - @{b^2}y^2$ only. It does not divide the other two terms.
            - value: '[-b^2, -a]'
              why: That uses $@{b^2}y$ as the square root of $@{b^2}y^2$. The coefficient needs its root taken too.
        verify: X = -answer[1] * 1.3 - answer[2]; abs(X^2 - b^2 * 1.3^2 - 2 * a * X + a^2) < 1e-8
        steps:
          - title: Group the terms that have no y
            text: |
              Factoring in pairs fails, because the pairs share no binomial. The three terms without $y$, though, form a perfect square.
              $$x^2 - @{2 * a}x + @{a^2} = (x - @{a})^2$$
          - title: Write the remaining term as a square
            text: |
              Since $@{b^2}y^2 = (@{b}y)^2$, the whole expression is a difference of squares.
              $$(x - @{a})^2 - (@{b}y)^2$$
          - title: Factor as a sum times a difference
            text: |
              The group $x - @{a}$ stays whole in both factors, and only the sign of $@{b}y$ changes.
              $$(x + @{b}y - @{a})(x - @{b}y - @{a})$$
        takeaway: When four terms will not factor in pairs, look for three that make a perfect square.
      - id: least-middle-coefficient
        title: The least coefficient that still factors
        skill: 2
        kind: chain
        variants:
          - {p: 2, q: 5, r: 2, s: 3}
          - {p: 4, q: 7, r: 2, s: 3}
          - {p: 2, q: 7, r: 3, s: 8}
        let:
          A: p * r
          C: q * s
          u: q * r
          w: p * s
        prompt: |
          The expression $@{A}x^2 + bx - @{C}$, where $b$ is a positive constant, can be rewritten as $(hx + j)(kx + n)$, where $h$, $j$, $k$, and $n$ are integers. What is the least possible value of $b$?
        number:
          answer: u - w
          slips:
            - value: A * C - 1
              why: That is the greatest possible value, from the pair of factors that are farthest apart.
            - value: u + w
              why: That adds @{u} and @{w}, but the negative constant means that one of them is negative.
        verify: ok(t) = mod(sqrt(t^2 + 4 * p * q * r * s), 1) == 0; ok(answer) and countOf(ok, 1, answer) == 1
        steps:
          - title: Expand the factored form
            text: |
              This shows where $b$ comes from.
              $$hkx^2 + (hn + jk)x + jn$$
              So $b$ is the sum of two integers, $hn$ and $jk$, whose product is $@{A}(-@{C}) = @{-A * C}$.
          - title: Decide which pair makes the sum small
            text: |
              One integer is positive and one is negative, so $b$ is the gap between two factors of @{A * C}. The closest pair lies on either side of $\sqrt{@{A * C}} \approx @{fix(sqrt(A * C), 1)}$, and it is @{w} and @{u}.
              $$b = @{u} - @{w} = @{u - w}$$
          - title: Confirm that this value really factors
            text: |
              Splitting the middle term into $@{u}x - @{w}x$ gives
              $$\begin{aligned} &@{poly([A, u - w, -C])} \\ &= (@{p}x + @{q})(@{r}x - @{s}) \end{aligned}$$
        takeaway: The possible middle coefficients of ax² + bx + c are the sums of the integer pairs whose product is ac.
  - id: constants-and-formulas
    title: Unknown Constants and Formulas
    cards:
      - title: Equivalent means matching term by term
        text: |
          If two polynomials are equal for **all** values of $x$, each power has the same coefficient on both sides. Expand, collect, and write one small equation for each power.

          Suppose that $(x + a)(2x + 3)$ is equivalent to $2x^2 + bx + 12$. The product is
          $$2x^2 + (2a + 3)x + 3a$$
          Start with the match that has one unknown. The constants give $3a = 12$, so $a = 4$, and then $b = 11$. If you know just one factor, the first and last terms tell you the other.
      - title: Undo a formula from the outside in
        text: |
          To isolate a variable, treat the other letters as numbers and undo the operations in reverse order. Whatever you do applies to a **whole** side.

          To solve $y = 4\sqrt{x - n}$ for $x$, divide, square, and then add. The $n$ cannot move while it is under the root, and the 4 gets squared along with $y$.
          $$\begin{aligned} \frac{y}{4} &= \sqrt{x - n} \\ \frac{y^2}{16} &= x - n \\ x &= \frac{y^2}{16} + n \end{aligned}$$
      - title: A variable in a denominator
        text: |
          You may flip both sides of an equation only when each side is a **single** fraction. Flipping term by term changes the value: the reciprocal of $\frac12 + \frac12$ is 1, not 4.

          To solve $\frac{1}{x} = \frac{1}{y} + 3$ for $x$, combine the right side first.
          $$\frac{1}{x} = \frac{1 + 3y}{y}$$
          Now flipping is safe, and it gives $x = \frac{y}{1 + 3y}$.
    problems:
      - id: isolate-subtracted-variable
        title: A formula solved for its cost
        skill: 6
        variants:
          - {s: 24, k: 5}
          - {s: 35, k: 4}
          - {s: 18, k: 3}
        prompt: |
          $$P = \frac{n(@{s} - c)}{@{k}}$$
          The formula gives each partner's profit $P$ when @{k} partners sell $n$ shirts that cost $c$ dollars each to make, where $n > 0$. Which equation expresses $c$ in terms of $P$ and $n$?
        choice:
          right:
            value: '"s - k*P/n"'
            text: $c = @{s} - \dfrac{@{k}P}{n}$
          wrong:
            - value: '"k*P/n - s"'
              text: $c = \dfrac{@{k}P}{n} - @{s}$
              why: That expression equals $-c$. Both sides still need their signs changed.
            - value: '"(s - k*P)/n"'
              text: $c = \dfrac{@{s} - @{k}P}{n}$
              why: That expands $n(@{s} - c)$ as $@{s} - nc$, but $n$ multiplies the @{s} too.
            - value: '"s - P/(k*n)"'
              text: $c = @{s} - \dfrac{P}{@{k}n}$
              why: That divides by @{k} again. A division by @{k} is undone by multiplying.
        verify: 'near(7 * (s - at(answer, {P: 13, n: 7})) / k, 13)'
        steps:
          - title: Undo the outermost operation
            text: |
              The last thing done on the right is dividing by @{k}, so multiply by it.
              $$@{k}P = n(@{s} - c)$$
          - title: Free the parentheses
            text: |
              Dividing by $n$ is quicker than expanding, and $n$ is not zero.
              $$\frac{@{k}P}{n} = @{s} - c$$
          - title: Make the variable positive and alone
            text: |
              Add $c$ to both sides, then subtract the fraction.
              $$c = @{s} - \frac{@{k}P}{n}$$
        takeaway: When the variable you want is subtracted, add it to both sides so that no minus sign is left on it.
      - id: vertex-form-constants
        title: Two forms of one quadratic
        skill: 3
        variants:
          - {a: 3, b: 24, c: 31}
          - {a: 2, b: 20, c: 57}
          - {a: 5, b: 30, c: 22}
        let:
          H: b / (2 * a)
          K: c - a * H^2
        prompt: |
          The expression $@{poly([a, b, c])}$ is equivalent to $@{a}(x + h)^2 + k$, where $h$ and $k$ are constants. What is the value of $k$?
        number:
          answer: K
          slips:
            - value: c - H^2
              why: That subtracts $h^2$ alone, but the @{a} in front multiplies it too.
            - value: c + a * H^2
              why: That adds $@{a}h^2$ to @{c}. It is already part of the constant, so it must be subtracted.
        verify: f(x) = a * x^2 + b * x + c; near(answer, f(argmin(f, -20, 20)))
        steps:
          - title: Expand the form that holds the constants
            text: |
              Square the binomial, then multiply all three of its terms by @{a}.
              $$@{a}x^2 + @{2 * a}hx + @{a}h^2 + k$$
          - title: Match the x-terms
            text: |
              Only $h$ appears there, so $@{2 * a}h = @{b}$ and $h = @{H}$.
          - title: Match the constant terms
            text: |
              Both $@{a}h^2$ and $k$ are free of $x$, and together they must make @{c}.
              $$k = @{c} - @{a}(@{H})^2 = @{K}$$
        takeaway: Expanding the form with the unknowns and matching terms is a safe way to complete a square.
      - id: isolate-under-root
        title: A variable under a root
        skill: 6
        variants:
          - {a: 3, b: 7}
          - {a: 5, b: 2}
          - {a: 4, b: 9}
        prompt: |
          $$v = \frac{@{a}\sqrt{h + @{b}}}{w}$$
          The given equation relates the positive numbers $h$, $v$, and $w$. Which equation expresses $h$ in terms of $v$ and $w$?
        choice:
          right:
            value: '"v^2*w^2/a^2 - b"'
            text: $h = \dfrac{v^2w^2}{@{a^2}} - @{b}$
          wrong:
            - value: '"v^2*w^2/a - b"'
              text: $h = \dfrac{v^2w^2}{@{a}} - @{b}$
              why: That squares the numerator but not the @{a} beneath it.
            - value: '"(v*w/a - b)^2"'
              text: $h = \left(\dfrac{vw}{@{a}} - @{b}\right)^2$
              why: That subtracts @{b} while it is still under the root. The root must be undone first.
            - value: '"(v^2*w^2 - b)/a^2"'
              text: $h = \dfrac{v^2w^2 - @{b}}{@{a^2}}$
              why: That expands $@{a^2}(h + @{b})$ as $@{a^2}h + @{b}$.
        verify: 'near(a * sqrt(at(answer, {v: 11, w: 6}) + b) / 6, 11)'
        steps:
          - title: Get the root by itself
            text: |
              Multiply by $w$ and divide by @{a}, since both act outside the root.
              $$\frac{vw}{@{a}} = \sqrt{h + @{b}}$$
          - title: Square both whole sides
            text: |
              Squaring a fraction squares every factor, above and below.
              $$\frac{v^2w^2}{@{a^2}} = h + @{b}$$
          - title: Remove the added constant
            text: |
              Only now is the @{b} free to be subtracted.
              $$h = \frac{v^2w^2}{@{a^2}} - @{b}$$
        takeaway: Isolate a root before squaring, and leave what is under it alone until then.
      - id: cubic-with-three-constants
        title: Three constants in one identity
        skill: 3
        kind: chain
        variants:
          - {p: 2, c: 4, B: 7, D: 12}
          - {p: 3, c: 5, B: 10, D: 10}
          - {p: 4, c: 2, B: 19, D: 10}
        let:
          A: -D / c
          N: (B - A) / p
        prompt: |
          The product $(@{p}x + a)(x^2 + bx + @{c})$ is equivalent to
          $$@{p}x^3 + @{B}x^2 + kx - @{D}$$
          where $a$, $b$, and $k$ are constants. What is the value of $k$?
        choice:
          show: '$@{it}$'
          right: {value: A * N + p * c}
          wrong:
            - value: A * N
              why: That is $ab$ alone. The product of $@{p}x$ and @{c} is an $x$-term too.
            - value: p * c - A * N
              why: That drops the sign of $a$ in the product $ab$. The constant $-@{D}$ makes $a$ negative.
            - value: N
              why: That is the value of $b$, which is needed on the way to $k$.
        verify: u = D / (c * p); abs(p * u^3 + B * u^2 + answer * u - D) < 1e-9
        steps:
          - title: Expand and collect by powers
            text: |
              Two products give $x^2$ and two give $x$.
              $$\begin{aligned} &@{p}x^3 + (a + @{p}b)x^2 \\ &\quad + (ab + @{p * c})x + @{c}a \end{aligned}$$
          - title: Start where there is one unknown
            text: |
              The constant terms give $@{c}a = -@{D}$, so $a = @{A}$.
          - title: Move to the squared terms
            text: |
              With $a$ known, this match holds only $b$.
              $$\begin{aligned} @{A} + @{p}b &= @{B} \\ b &= @{N} \end{aligned}$$
          - title: Work out the coefficient of x
            text: |
              It is $ab + @{p * c}$, and both letters are now known.
              $$k = (@{A})(@{N}) + @{p * c} = @{A * N + p * c}$$
        takeaway: Match coefficients in an order that meets one new unknown at a time.
      - id: isolate-a-denominator
        title: A formula made of three fractions
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 2, c: 5}
          - {a: 4, b: 7, c: 3}
          - {a: 5, b: 3, c: 2}
        prompt: |
          $$\frac{@{a}}{p} - \frac{@{b}}{q} = \frac{@{c}}{r}$$
          The given equation relates the positive numbers $p$, $q$, and $r$. Which expression is equal to $q$?
        choice:
          right:
            value: '"b*p*r/(a*r - c*p)"'
            text: $\dfrac{@{b}pr}{@{a}r - @{c}p}$
          wrong:
            - value: '"b*p*r/(c*p - a*r)"'
              text: $\dfrac{@{b}pr}{@{c}p - @{a}r}$
              why: That loses the minus sign in front of $\frac{@{b}}{q}$, so it equals $-q$.
            - value: '"(a*r - c*p)/(b*p*r)"'
              text: $\dfrac{@{a}r - @{c}p}{@{b}pr}$
              why: That is $\frac{1}{q}$. It still has to be flipped.
            - value: '"b*p/a - b*r/c"'
              text: $\dfrac{@{b}p}{@{a}} - \dfrac{@{b}r}{@{c}}$
              why: That flips each fraction separately. The reciprocal of a difference is not the difference of the reciprocals.
        verify: 'near(a / 2 - b / at(answer, {p: 2, r: 11}), c / 11)'
        steps:
          - title: Put the term with q on its own side
            text: |
              Moving it to the right makes it positive.
              $$\frac{@{a}}{p} - \frac{@{c}}{r} = \frac{@{b}}{q}$$
          - title: Combine the other side into one fraction
            text: |
              The common denominator is $pr$.
              $$\frac{@{a}r - @{c}p}{pr} = \frac{@{b}}{q}$$
          - title: Flip both sides and finish
            text: |
              Each side is now a single fraction, so their reciprocals are equal.
              $$\frac{pr}{@{a}r - @{c}p} = \frac{q}{@{b}}$$
              Multiplying by @{b} gives
              $$q = \frac{@{b}pr}{@{a}r - @{c}p}$$
        takeaway: Combine a side into a single fraction before taking its reciprocal.
      - id: factor-holding-a-constant
        title: A factor that holds the unknown
        skill: 3
        kind: chain
        variants:
          - {A: 3, n: 2, C: 14, B: 31}
          - {A: 2, n: 3, C: 15, B: 47}
          - {A: 5, n: 2, C: 6, B: 53}
        let:
          m: C / n
          K: (B - m) / (A * n)
        prompt: |
          $$@{A}x^2 - @{B}x + @{C}k$$
          In the given expression, $k$ is a positive constant. One factor of the expression is $x - @{n}k$. What is the value of $k$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: K}
          wrong:
            - value: n * K
              why: That is $@{n}k$, the value of $x$ that makes the factor zero.
            - value: A * K
              why: That takes the cross term to be $-@{n}kx$, forgetting that $-@{n}k$ multiplies $@{A}x$.
            - value: (B + m) / (A * n)
              why: That uses $@{A}x + @{m}$ as the other factor, which would make the last term negative.
        verify: abs(A * (n * answer)^2 - B * n * answer + C * answer) < 1e-8
        steps:
          - title: Build the other factor from the end terms
            text: |
              It must start with $@{A}x$ to give $@{A}x^2$. It must end with $-@{m}$, because $-@{n}k$ times $-@{m}$ is $@{C}k$.
              $$(x - @{n}k)(@{A}x - @{m})$$
          - title: Find the middle term of that product
            text: |
              The cross terms are $-@{m}x$ and $-@{A * n}kx$.
              $$@{A}x^2 - (@{m} + @{A * n}k)x + @{C}k$$
          - title: Match it to the given middle term
            text: |
              The end terms already agree, so this is the only condition left.
              $$\begin{aligned} @{m} + @{A * n}k &= @{B} \\ @{A * n}k &= @{B - m} \\ k &= @{K} \end{aligned}$$
        takeaway: Given one factor of a trinomial, the end terms fix the other factor and the middle term gives an equation.
  - id: powers-and-fractions
    title: Powers, Roots, and Fractions
    cards:
      - title: Roots are exponents
        text: |
          For a positive base, a root is a fractional power, and a negative exponent is a reciprocal.
          $$\sqrt[n]{x^m} = x^{m/n} \qquad x^{-n} = \frac{1}{x^n}$$
          Then the usual rules apply: **add** exponents to multiply, **subtract** to divide, and **multiply** for a power of a power. An outer exponent reaches every factor, so $(16x^8)^{3/4} = 8x^6$.

          The rules also run backward. A sum in an exponent splits into a product, and a product in an exponent changes the base.
          $$7^{2x + 1} = 7^{2x} \cdot 7 = 7 \cdot 49^x$$
      - title: Factor before you cancel or combine
        text: |
          Only **factors** of the whole numerator and the whole denominator cancel, never single terms. Factoring also shows the least common denominator.

          Since $x^2 + 2x = x(x + 2)$, the first fraction below needs only the factor $x + 2$.
          $$\begin{aligned} &\frac{3}{x} - \frac{x + 1}{x^2 + 2x} \\ &= \frac{3(x + 2) - (x + 1)}{x(x + 2)} \\ &= \frac{2x + 5}{x(x + 2)} \end{aligned}$$
          The minus sign applies to the entire second numerator.
      - title: A quotient plus a remainder
        text: |
          A rational expression can be written as a polynomial plus a leftover fraction, much as $\frac{17}{5}$ is $3 + \frac{2}{5}$. To find the constants in such a form, multiply through by the denominator and match coefficients.
          $$\frac{4x + 11}{x + 2} = 4 + \frac{k}{x + 2}$$
          This becomes $4x + 11 = 4(x + 2) + k$. The constants give $11 = 8 + k$, so $k = 3$.
    problems:
      - id: fractional-power-of-product
        title: A fractional power of a product
        skill: 4
        variants:
          - {a: 3, m: 12, k: 2}
          - {a: 6, m: 15, k: 3}
          - {a: 3, m: 18, k: 4}
        let:
          n: 2 * m / 3
        prompt: |
          Which expression is equivalent to the following, where $x > 0$?
          $$\frac{(@{a^3}x^@{m})^{2/3}}{x^{-@{k}}}$$
        choice:
          show: '$@{it[1]}x^@{it[2]}$'
          right: {value: '[a^2, n + k]'}
          wrong:
            - value: '[2 * a^3 / 3, n + k]'
              why: That multiplies @{a^3} by $\frac23$. The exponent calls for its cube root, squared.
            - value: '[a^2, n - k]'
              why: That subtracts @{k} from the exponent, but it is $-@{k}$ that is subtracted.
            - value: '[a^3, n + k]'
              why: That applies the outer exponent to $x^@{m}$ only. The @{a^3} is inside the parentheses too.
        verify: sameFn(f(x) = answer[1] * x^answer[2], g(x) = (a^3 * x^m)^(2 / 3) / x^(-k), 1, 2)
        steps:
          - title: Apply the outer exponent to the number
            text: |
              The denominator 3 means a cube root, and the numerator 2 means a square.
              $$@{a^3}^{2/3} = @{a}^2 = @{a^2}$$
          - title: Apply it to the power of x
            text: |
              A power of a power multiplies the exponents, and $@{m} \cdot \frac{2}{3} = @{n}$. So the numerator is $@{a^2}x^@{n}$.
          - title: Divide by subtracting exponents
            text: |
              The exponent below is negative, so subtracting it raises the power.
              $$@{a^2}x^{@{n} - (-@{k})} = @{a^2}x^@{n + k}$$
        takeaway: A fractional exponent takes a root of the coefficient, but it multiplies the exponent of the variable.
      - id: cancel-a-binomial
        title: A quotient of two quadratics
        skill: 5
        kind: chain
        variants:
          - {p: 3, a: 2, b: 7}
          - {p: 2, a: 5, b: 8}
          - {p: 4, a: 3, b: 5}
        prompt: |
          Which expression is equivalent to the following, where $x > @{b}$?
          $$\frac{@{p}x^2 - @{p * a^2}}{@{poly([1, b - a, -a * b])}}$$
        choice:
          show: '$\dfrac{@{poly([p, it[1]])}}{@{poly([1, it[2]])}}$'
          right: {value: '[p * a, b]'}
          wrong:
            - value: '[-p * a, -b]'
              why: That factors the denominator as $(x + @{a})(x - @{b})$, whose middle term is negative.
            - value: '[a, b]'
              why: That expands $@{p}(x + @{a})$ without multiplying the @{a}.
            - value: '[-p * a, b]'
              why: That keeps $x - @{a}$ on top, but that is the factor that cancels.
        verify: sameFn(f(x) = (p * x + answer[1]) / (x + answer[2]), g(x) = (p * x^2 - p * a^2) / (x^2 + (b - a) * x - a * b), 10, 20)
        steps:
          - title: Factor the numerator completely
            text: |
              Taking out @{p} leaves $x^2 - @{a^2}$, a difference of squares.
              $$@{p}(x + @{a})(x - @{a})$$
          - title: Factor the denominator
            text: |
              The numbers @{b} and $-@{a}$ multiply to $-@{a * b}$ and add to @{b - a}.
              $$(x + @{b})(x - @{a})$$
          - title: Cancel the factor that they share
            text: |
              Since $x - @{a}$ is not zero here, it divides out.
              $$\frac{@{p}(x + @{a})}{x + @{b}} = \frac{@{p}x + @{p * a}}{x + @{b}}$$
        takeaway: Write the top and bottom as products before canceling anything.
      - id: leftover-fraction
        title: The numerator that is left over
        skill: 5
        kind: chain
        variants:
          - {a: 2, b: 5, c: 7, r: 3}
          - {a: 3, b: 2, c: 9, r: 2}
          - {a: 4, b: 3, c: 11, r: 4}
        let:
          Q: b + a * r
        prompt: |
          $$\frac{@{poly([a, b, -c])}}{x - @{r}}$$
          For $x > @{r}$, the given expression is equivalent to $@{a}x + n + \dfrac{k}{x - @{r}}$, where $n$ and $k$ are constants. What is the value of $k$?
        number:
          answer: Q * r - c
          slips:
            - value: Q
              why: That is $n$, the constant in the polynomial part.
            - value: a * r^2 - b * r - c
              why: That is the remainder for a denominator of $x + @{r}$, so a sign was lost.
        verify: gap(x) = (a * x^2 + b * x - c - answer) / (x - r) - a * x; near(gap(10), gap(17))
        steps:
          - title: Multiply both forms by the denominator
            text: |
              The fractions disappear, and $@{poly([a, b, -c])}$ must equal
              $$\begin{aligned} &(@{a}x + n)(x - @{r}) + k \\ &= @{a}x^2 + (n - @{a * r})x - @{r}n + k \end{aligned}$$
          - title: Compare the coefficients of x
            text: |
              They give $n - @{a * r} = @{b}$, so $n = @{Q}$.
          - title: Compare the terms without x
            text: |
              These are $-@{r}n + k$ on one side and $-@{c}$ on the other.
              $$\begin{aligned} -@{r * Q} + k &= -@{c} \\ k &= @{Q * r - c} \end{aligned}$$
        takeaway: Clearing the denominator turns a quotient-and-remainder question into matching coefficients.
      - id: subtract-unlike-fractions
        title: A difference of two rational expressions
        skill: 5
        kind: chain
        variants:
          - {a: 5, r: 3, b: 2, c: 7}
          - {a: 7, r: 2, b: 3, c: 5}
          - {a: 6, r: 4, b: 4, c: 9}
        prompt: |
          Which expression is equivalent to the following, where $x > @{r}$?
          $$\frac{@{a}}{x - @{r}} - \frac{@{b}x - @{c}}{x^2 - @{r^2}}$$
        choice:
          show: '$\dfrac{@{poly(it)}}{x^2 - @{r^2}}$'
          right: {value: '[a - b, a * r + c]'}
          wrong:
            - value: '[a - b, a * r - c]'
              why: That subtracts $@{b}x$ but not $-@{c}$. The minus sign covers the whole numerator.
            - value: '[a - b, c - a * r]'
              why: That multiplies the @{a} by $x - @{r}$. The factor that its denominator lacks is $x + @{r}$.
            - value: '[-b, a + c]'
              why: That changes the first denominator without multiplying its numerator by $x + @{r}$.
        verify: sameFn(f(x) = (answer[1] * x + answer[2]) / (x^2 - r^2), g(x) = a / (x - r) - (b * x - c) / (x^2 - r^2), 6, 15)
        steps:
          - title: Factor to find the common denominator
            text: |
              The second denominator already contains the first.
              $$x^2 - @{r^2} = (x - @{r})(x + @{r})$$
          - title: Rewrite the first fraction
            text: |
              Multiply it above and below by the missing factor, $x + @{r}$.
              $$\frac{@{a}}{x - @{r}} = \frac{@{a}x + @{a * r}}{x^2 - @{r^2}}$$
          - title: Subtract the whole second numerator
            text: |
              Subtracting $-@{c}$ adds @{c}.
              $$\begin{aligned} &\frac{@{a}x + @{a * r} - (@{b}x - @{c})}{x^2 - @{r^2}} \\ &= \frac{@{poly([a - b, a * r + c])}}{x^2 - @{r^2}} \end{aligned}$$
        takeaway: A fraction bar acts as parentheses, so a minus sign before it changes every term above it.
      - id: root-inside-a-root
        title: One root inside another
        skill: 4
        kind: chain
        variants:
          - {n: 5, m: 7, q: 4}
          - {n: 3, m: 4, q: 5}
          - {n: 5, m: 3, q: 4}
        let:
          t: (m + 0.5) / n
        prompt: |
          $$\frac{\sqrt[@{n}]{x^@{m}\sqrt{x}}}{\sqrt[@{q}]{x}}$$
          For all $x > 0$, the given expression is equivalent to $x^k$, where $k$ is a constant. What is the value of $k$, as a decimal?
        number:
          answer: t - 1 / q
          slips:
            - value: t * q
              why: That divides the exponents. Dividing powers of one base subtracts them.
            - value: m / n + 0.5 - 1 / q
              why: That leaves $\sqrt{x}$ outside the larger root, whose index must divide its exponent too.
        verify: near(3^answer, nthRoot(3^m * sqrt(3), n) / nthRoot(3, q))
        steps:
          - title: Start with the innermost product
            text: |
              A square root is the power $\frac12$, and multiplying adds exponents.
              $$x^@{m} \cdot x^{1/2} = x^{@{2 * m + 1}/2}$$
          - title: Apply the outer root
            text: |
              An index of @{n} divides that whole exponent by @{n}.
              $$\frac{@{2 * m + 1}}{2} \cdot \frac{1}{@{n}} = @{frac(t)}$$
          - title: Divide by the denominator
            text: |
              The denominator is $x^{1/@{q}}$, so its exponent is subtracted.
              $$k = @{frac(t)} - \frac{1}{@{q}} = @{t - 1 / q}$$
        takeaway: Turn every radical into an exponent and work from the inside out.
      - id: sum-of-two-powers
        title: Adding powers with related bases
        skill: 4
        kind: chain
        variants:
          - {b: 2, m: 3, c: 20}
          - {b: 3, m: 2, c: 45}
          - {b: 2, m: 5, c: 12}
        let:
          B: b^2
        prompt: |
          $$@{b}^{2x + @{m}} + @{c}(@{B})^{x - 1}$$
          The given expression is equivalent to $k(@{B})^x$, where $k$ is a constant. What is the value of $k$?
        choice:
          show: '$@{it}$'
          right: {value: b^m + c / B}
          wrong:
            - value: b^m + c
              why: That ignores the $-1$ in the second exponent, which divides the term by @{B}.
            - value: b * m + c / B
              why: That takes $@{b}^@{m}$ to be @{b} times @{m}.
            - value: b^m + c * B
              why: That multiplies by @{B}, but an exponent of $-1$ divides by it.
        verify: sameFn(f(x) = answer * b^(2 * x), g(x) = b^(2 * x + m) + c * (b^2)^(x - 1), 1, 3)
        steps:
          - title: Split the first exponent
            text: |
              No rule adds two powers directly, so aim to make them like terms. Note that $@{b}^{2x}$ is $(@{b}^2)^x$.
              $$@{b}^{2x} \cdot @{b}^@{m} = @{b^m}(@{B})^x$$
          - title: Split the second exponent
            text: |
              Lowering an exponent by 1 divides by the base.
              $$@{c} \cdot \frac{@{B}^x}{@{B}} = @{c / B}(@{B})^x$$
          - title: Add the like terms
            text: |
              Both are now multiples of $@{B}^x$, so their coefficients add.
              $$k = @{b^m} + @{c / B} = @{b^m + c / B}$$
        takeaway: To add powers, rewrite each as a multiple of the same power and add the coefficients.
