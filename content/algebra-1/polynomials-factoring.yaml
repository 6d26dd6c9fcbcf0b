skills:
  - Add and subtract polynomials by combining like terms
  - Multiply two binomials
  - Take out the greatest common factor
  - Factor a trinomial with a leading coefficient of one
  - Factor a trinomial by splitting its middle term
  - Recognize and factor differences of squares and perfect squares
lessons:
  - id: combining-polynomials
    title: Adding and Multiplying Polynomials
    cards:
      - title: Only like terms combine
        text: |
          A **polynomial** is a sum of terms such as $4x^2$, $-x$ and 9. **Like terms** have the same power of $x$. To combine them, add their coefficients and keep the power.

          To subtract a polynomial, change the sign of **every** one of its terms.
          $$\begin{aligned} &(4x^2 + x) - (x^2 - 6x + 2) \\ &= 4x^2 + x - x^2 + 6x - 2 \\ &= 3x^2 + 7x - 2 \end{aligned}$$
          These three terms have different powers, so this is as simple as it gets.
      - title: Every term times every term
        text: |
          A **binomial** has two terms. To multiply two binomials, multiply each term of one by each term of the other, signs included. That makes four products, just as cutting a rectangle both ways makes four areas.
          $$\begin{aligned} &(x + 6)(x + 2) \\ &= x^2 + 2x + 6x + 12 \\ &= x^2 + 8x + 12 \end{aligned}$$
          The two $x$-terms are alike, so they combine.
        figures:
          - alt: A rectangle x + 6 wide and x + 2 tall is cut into four parts, with areas x squared, 6x, 2x and 12.
            diagram: |
              height 140
              rect 0,2 4,6 "x²" fill blue
              rect 4,2 10,6 "6x" fill orange
              rect 0,0 4,2 "2x" fill orange
              rect 4,0 10,2 "12" fill green
              text 2,6.7 "x"
              text 7,6.7 "6"
              text -0.7,4 "x"
              text -0.7,1 "2"
      - title: A square is a product too
        text: |
          To square a binomial, write it twice and find all four products. Squaring each term alone loses the middle two.
          $$\begin{aligned} (x + 9)^2 &= (x + 9)(x + 9) \\ &= x^2 + 18x + 81 \end{aligned}$$
          You can test any expansion with a number. At $x = 1$, the left side is $10^2 = 100$ and the right side is $1 + 18 + 81 = 100$.
    problems:
      - id: subtract-polynomials
        title: One polynomial minus another
        skill: 1
        variants:
          - {a: 5, b: 2, c: 3, d: 2, f: 4, g: 6}
          - {a: 7, b: 3, c: 1, d: 3, f: 5, g: 8}
          - {a: 4, b: 6, c: 5, d: 6, f: 3, g: 2}
        prompt: |
          Subtract $@{poly([d, -f, g])}$ **from** $@{poly([a, b, -c])}$.
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[a - d, b + f, -c - g]'}
          wrong:
            - value: '[a - d, b - f, g - c]'
              why: That subtracts only the $@{d}x^2$ and adds the other two terms. The minus sign reaches all three.
            - value: '[a - d, b - f, -c - g]'
              why: That takes $@{f}x$ from $@{b}x$. The term being subtracted is $-@{f}x$, so $@{f}x$ is added.
            - value: '[d - a, -b - f, c + g]'
              why: That subtracts in the wrong order. The polynomial after "from" is the one that you start with.
        verify: sameFn(u(x) = answer[1] * x^2 + answer[2] * x + answer[3] + d * x^2 - f * x + g, v(x) = a * x^2 + b * x - c)
        steps:
          - title: Decide which polynomial you start with
            text: |
              Subtracting 2 from 9 means $9 - 2$. In the same way, start with $@{poly([a, b, -c])}$ and take the other away.
          - title: Change the sign of each subtracted term
            text: |
              Taking a polynomial away is the same as adding its opposite.
              $$\begin{aligned} &-(@{poly([d, -f, g])}) \\ &= @{poly([-d, f, -g])} \end{aligned}$$
          - title: Combine one power at a time
            text: |
              Only terms with the same power of $x$ can be added.
              $$\begin{aligned} @{a}x^2 - @{d}x^2 &= @{a - d}x^2 \\ @{b}x + @{f}x &= @{b + f}x \\ -@{c} - @{g} &= @{-c - g} \end{aligned}$$
              Together they make $@{poly([a - d, b + f, -c - g])}$.
        takeaway: To subtract a polynomial, add the opposite of every one of its terms.
      - id: multiply-binomials
        title: A product of two binomials
        skill: 2
        variants:
          - {a: 2, b: 7, c: 3, d: 5}
          - {a: 4, b: 5, c: 3, d: 2}
          - {a: 5, b: 2, c: 2, d: 3}
        let:
          M: b * c - a * d
        prompt: |
          Multiply and simplify.
          $$(@{a}x + @{b})(@{c}x - @{d})$$
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[a * c, M, -b * d]'}
          wrong:
            - value: '[a * c, 0, -b * d]'
              why: That multiplies only first by first and last by last. Two of the four products are missing.
            - value: '[a * c, b * c + a * d, -b * d]'
              why: That counts both $x$-terms as positive, but $@{a}x$ times $-@{d}$ is $-@{a * d}x$.
            - value: '[a * c, M, b * d]'
              why: That loses the sign in the last product. A positive @{b} times $-@{d}$ is negative.
        verify: sameFn(u(x) = answer[1] * x^2 + answer[2] * x + answer[3], v(x) = (a * x + b) * (c * x - d))
        steps:
          - title: Multiply the second binomial by each term of the first
            text: |
              The minus sign belongs to the @{d}, so it goes into two of the four products.
              $$\begin{aligned} @{a}x(@{c}x - @{d}) &= @{a * c}x^2 - @{a * d}x \\ @{b}(@{c}x - @{d}) &= @{b * c}x - @{b * d} \end{aligned}$$
          - title: Add the results
            text: |
              The only like terms are $-@{a * d}x$ and $@{b * c}x$, which make $@{M}x$.
              $$@{poly([a * c, M, -b * d])}$$
          - title: Test it with a number
            text: |
              At $x = 1$, the product and the expansion agree.
              $$\begin{aligned} (@{a + b})(@{c - d}) &= @{(a + b) * (c - d)} \\ @{a * c} @{signed(M)} - @{b * d} &= @{(a + b) * (c - d)} \end{aligned}$$
        takeaway: Two binomials make four products, and the two $x$-terms combine.
      - id: sign-patterns
        title: Products that differ only in signs
        skill: 2
        variants:
          - {k: 4}
          - {k: 7}
        prompt: |
          Match each product to its expansion.
        match:
          - left: $(x + @{k})^2$
            right: $x^2 + @{2 * k}x + @{k^2}$
            why: The two middle products are both $@{k}x$, so they double up.
          - left: $(x - @{k})^2$
            right: $x^2 - @{2 * k}x + @{k^2}$
            why: Both middle products are $-@{k}x$, and $-@{k}$ times itself is positive.
          - left: $(x + @{k})(x - @{k})$
            right: $x^2 - @{k^2}$
            why: The middle products cancel, and the constant is $(@{k})(-@{k})$.
          - left: $(x + @{k})(@{k} - x)$
            right: $@{k^2} - x^2$
            why: The middle products cancel, and here the minus sign is on the $x$.
        steps:
          - title: Write each square as two factors
            text: |
              Each square has two equal middle products, and its last product is positive either way.
              $$\begin{aligned} &(x + @{k})(x + @{k}) \\ &\quad = x^2 + @{k}x + @{k}x + @{k^2} \\ &(x - @{k})(x - @{k}) \\ &\quad = x^2 - @{k}x - @{k}x + @{k^2} \end{aligned}$$
          - title: Expand the sum times the difference
            text: |
              In $(x + @{k})(x - @{k})$ the middle products are opposites, so no $x$-term survives.
              $$x^2 - @{k}x + @{k}x - @{k^2} = x^2 - @{k^2}$$
          - title: Compare the product that is left
            text: |
              The factor $@{k} - x$ is the opposite of $x - @{k}$, so this product is the opposite of the last one.
              $$-(x^2 - @{k^2}) = @{k^2} - x^2$$
        takeaway: The middle terms double in a square, and cancel in a sum times a difference.
      - id: third-side
        title: The missing side of a triangle
        skill: 1
        kind: chain
        variants:
          - {A: 3, B: 7, C: 2, p: 4, q: 2, r: 5}
          - {A: 3, B: 8, C: 1, p: 3, q: 5, r: 7}
          - {A: 3, B: 9, C: 6, p: 5, q: 3, r: 2}
        prompt: |
          A triangle has a perimeter of $@{poly([A, B, C])}$. Two of its sides are $x^2 + @{p}$ and $@{poly([1, q, -r])}$. How long is the third side?
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[A - 2, B - q, C - p + r]'}
          wrong:
            - value: '[2, q, p - r]'
              why: That is the total of the two known sides. It still has to be taken from the perimeter.
            - value: '[A - 2, B + q, C + p - r]'
              why: That subtracts only the $x^2$-terms of the known sides, and adds the rest.
            - value: '[A - 2, B - q, C - p - r]'
              why: That subtracts @{r}, but the side contains $-@{r}$. Taking that away adds @{r}.
        verify: sameFn(u(x) = answer[1] * x^2 + answer[2] * x + answer[3] + (x^2 + p) + (x^2 + q * x - r), v(x) = A * x^2 + B * x + C)
        steps:
          - title: Add the sides that you know
            text: |
              Each has one $x^2$, only one has an $x$-term, and the constants give $@{p} - @{r} = @{p - r}$. Together they measure
              $$@{poly([2, q, p - r])}$$
          - title: Take that total from the perimeter
            text: |
              The third side is what remains of the distance around. Subtract each term from the one with the same power.
              $$\begin{aligned} @{A}x^2 - 2x^2 &= @{poly([A - 2, 0, 0])} \\ @{B}x - @{q}x &= @{B - q}x \\ @{C} - @{par(p - r)} &= @{C - p + r} \end{aligned}$$
              So the side is $@{poly([A - 2, B - q, C - p + r])}$.
          - title: Try a particular triangle
            text: |
              At $x = 10$ the perimeter is @{100 * A + 10 * B + C}, and the three sides add up to it.
              $$@{100 + p} + @{100 + 10 * q - r} + @{100 * (A - 2) + 10 * (B - q) + C - p + r} = @{100 * A + 10 * B + C}$$
        takeaway: Match terms by their power, not their position, since a polynomial may skip a power.
      - id: path-around-pool
        title: The area of a path
        skill: 2
        kind: chain
        variants:
          - {L: 10, W: 6}
          - {L: 12, W: 5}
          - {L: 9, W: 4}
        prompt: |
          A path $x$ meters wide runs all the way around a pool that is @{L} m by @{W} m. Which expression gives the area of the **path**, in square meters?
        figures:
          - alt: A pool @{L} m by @{W} m lies inside a larger rectangle, with a border of width x on all four sides.
            diagram: |
              height 160
              rect 0,0 @{L + 4},@{W + 4} gray
              rect 2,2 @{L + 2},@{W + 2} "@{L} m by @{W} m" fill blue
              arrow 0,@{W / 2 + 2} 2,@{W / 2 + 2} "x" both orange mid above
              arrow @{L / 2 + 2},0 @{L / 2 + 2},2 "x" both orange mid right
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[4, 2 * (L + W), 0]'}
          wrong:
            - value: '[1, L + W, 0]'
              why: That adds only one $x$ to each dimension. The path lies on both sides of the pool.
            - value: '[4, 2 * (L + W), L * W]'
              why: That is the whole outer rectangle, with the pool still in it.
            - value: '[2, 2 * (L + W), 0]'
              why: That takes $2x$ times $2x$ as $2x^2$. The numbers multiply too, giving $4x^2$.
        verify: sameFn(u(x) = answer[1] * x^2 + answer[2] * x + answer[3], v(x) = 2 * x * (L + 2 * x) + 2 * x * W)
        steps:
          - title: Find the outer dimensions
            text: |
              The path adds $x$ at both ends and at both sides. The outer rectangle is $2x + @{L}$ by $2x + @{W}$.
          - title: Multiply to get the outer area
            text: |
              Each term of the length multiplies each term of the width.
              $$\begin{aligned} &(2x + @{L})(2x + @{W}) \\ &= 4x^2 + @{2 * W}x + @{2 * L}x + @{L * W} \\ &= 4x^2 + @{2 * (L + W)}x + @{L * W} \end{aligned}$$
          - title: Remove the pool
            text: |
              The water covers $@{L} \times @{W} = @{L * W}$ square meters, so the path is
              $$4x^2 + @{2 * (L + W)}x$$
              The $4x^2$ is its four corner squares, and the rest is its four straight strips.
        takeaway: A border adds twice its width to each dimension, and its area is the outer area minus the inner.
  - id: first-factoring
    title: Common Factors and Trinomials
    cards:
      - title: Factoring undoes multiplying
        text: |
          To **factor** is to write a sum as a product. Begin with the **greatest common factor**: the largest number that divides every coefficient, times the lowest power of $x$ among the terms.

          In $14x^3 + 21x^2$, that is $7x^2$. Divide each term by it to see what goes in the parentheses.
          $$14x^3 + 21x^2 = 7x^2(2x + 3)$$
          A common factor can also be a whole group.
          $$\begin{aligned} &x(x + 1) + 8(x + 1) \\ &= (x + 8)(x + 1) \end{aligned}$$
      - title: Find a product and a sum
        text: |
          A **trinomial** has three terms. Multiplying $(x + p)(x + q)$ gives
          $$x^2 + (p + q)x + pq$$
          So to factor $x^2 + bx + c$, look for two numbers that **multiply to $c$ and add to $b$**.

          For $x^2 + 9x + 14$, the pairs with product 14 are 1 and 14, or 2 and 7. The second pair adds to 9, so the factors are $(x + 2)(x + 7)$.
      - title: Let the signs guide you
        text: |
          If the constant is **positive**, the two numbers share the sign of the middle term. If it is **negative**, they have opposite signs, and the one farther from zero takes the sign of the middle term.

          To factor **completely**, take out any common factor first, then keep going. Here the numbers are $-7$ and 1.
          $$\begin{aligned} &5x^2 - 30x - 35 \\ &= 5(x^2 - 6x - 7) \\ &= 5(x - 7)(x + 1) \end{aligned}$$
    problems:
      - id: greatest-common-factor
        title: Taking out a common factor
        skill: 3
        variants:
          - {A: 12, B: 18, C: 6}
          - {A: 20, B: 8, C: 4}
          - {A: 15, B: 35, C: 5}
        let:
          p: A / C
          q: B / C
        prompt: |
          Which expression equals this polynomial and has its **greatest** common factor outside?
          $$@{A}x^4 - @{B}x^3 + @{C}x^2$$
        choice:
          show: '$@{C}x^2(@{poly(it[1:4])})$'
          right: {value: '[0, p, -q, 1, 2]'}
          wrong:
            - value: '[0, p, -q, 0, 2]'
              why: That drops the last term. Dividing $@{C}x^2$ by itself leaves 1, not 0.
            - value: '[p, -q, 1, 0, 1]'
              text: $@{C}x(@{poly([p, -q, 1, 0])})$
              why: That multiplies back correctly, but every term inside still has a factor of $x$.
            - value: '[0, A - C, C - B, 1, 2]'
              why: That subtracts @{C} from the coefficients @{A} and @{B}. Taking out a factor divides them.
        verify: answer[4] != 0 and sameFn(u(x) = C * x^answer[5] * (answer[1] * x^3 + answer[2] * x^2 + answer[3] * x + answer[4]), v(x) = A * x^4 - B * x^3 + C * x^2)
        steps:
          - title: Find what all three terms share
            text: |
              The largest number that divides @{A}, @{B} and @{C} is @{C}. Every term has at least two factors of $x$, so the greatest common factor is $@{C}x^2$.
          - title: Divide each term by it
            text: |
              Divide the coefficients, and lower each exponent by 2.
              $$\frac{@{A}x^4}{@{C}x^2} = @{p}x^2 \qquad \frac{-@{B}x^3}{@{C}x^2} = -@{q}x$$
              The last term is the common factor itself, so it leaves 1.
          - title: Write the product
            text: |
              Three terms went in, so three terms belong in the parentheses.
              $$@{C}x^2(@{poly([p, -q, 1])})$$
        takeaway: When a whole term is the common factor, it leaves a 1 behind.
      - id: product-and-sum
        title: Factoring a trinomial
        skill: 4
        variants:
          - {b: -11, c: 24, p: 3, q: 8, u: 4, v: 6}
          - {b: -13, c: 36, p: 4, q: 9, u: 3, v: 12}
          - {b: -12, c: 20, p: 2, q: 10, u: 4, v: 5}
        prompt: |
          Factor the trinomial.
          $$@{poly([1, b, c])}$$
        choice:
          show: '$@{factor(it[1])}@{factor(it[2])}$'
          right: {value: '[p, q]'}
          wrong:
            - value: '[-p, -q]'
              why: Those numbers have the right product, but they add to positive @{-b}.
            - value: '[u, v]'
              why: Those numbers multiply to @{c}, but the sum has to match too, and theirs is $-@{u + v}$.
            - value: '[-p, q]'
              why: That uses one plus and one minus, as the trinomial does. Opposite signs would make the constant $-@{c}$.
        verify: sameFn(f(x) = (x - answer[1]) * (x - answer[2]), g(x) = x^2 + b * x + c)
        steps:
          - title: Settle the signs of the two numbers
            text: |
              They must multiply to @{c} and add to $@{b}$. A positive product means matching signs, and a negative sum makes both negative.
          - title: Search the factor pairs for the sum
            text: |
              Several pairs multiply to @{c}. The pair $-@{u}$ and $-@{v}$ adds to $-@{u + v}$, which misses. The pair $-@{p}$ and $-@{q}$ adds to $@{b}$.
          - title: Write the factors and multiply back
            text: |
              Each number goes into one factor, and the two middle products rebuild $@{b}x$.
              $$\begin{aligned} &(x - @{p})(x - @{q}) \\ &= x^2 - @{q}x - @{p}x + @{c} \end{aligned}$$
        takeaway: Use the constant to list the pairs, and the middle coefficient to choose among them.
      - id: four-lookalikes
        title: Four trinomials that look alike
        skill: 4
        variants:
          - {k: 1}
          - {k: 2}
        let:
          b: 5 * k
          c: 6 * k^2
        prompt: |
          Match each trinomial to **one of its factors**.
        match:
          - left: $x^2 + @{b}x + @{c}$
            right: $x + @{3 * k}$
            why: The numbers @{2 * k} and @{3 * k} multiply to @{c} and add to @{b}.
          - left: $x^2 - @{b}x + @{c}$
            right: $x - @{2 * k}$
            why: The numbers $-@{2 * k}$ and $-@{3 * k}$ multiply to @{c} and add to $-@{b}$.
          - left: $x^2 + @{b}x - @{c}$
            right: $x - @{k}$
            why: The numbers @{6 * k} and $-@{k}$ multiply to $-@{c}$ and add to @{b}.
          - left: $x^2 - @{b}x - @{c}$
            right: $x + @{k}$
            why: The numbers $-@{6 * k}$ and @{k} multiply to $-@{c}$ and add to $-@{b}$.
        steps:
          - title: Sort them by the sign of the constant
            text: |
              A positive constant needs two numbers of the same sign, whose sizes **add** to @{b}. A negative one needs opposite signs, so the sizes **differ** by @{b}.
          - title: Factor the two with a positive constant
            text: |
              The sizes are @{2 * k} and @{3 * k}, and both take the sign of the middle term.
              $$(x + @{2 * k})(x + @{3 * k})$$
              $$(x - @{2 * k})(x - @{3 * k})$$
          - title: Factor the two with a negative constant
            text: |
              The sizes are @{6 * k} and @{k}, and the @{6 * k} takes the sign of the middle term. For $+@{b}x$, that gives
              $$(x + @{6 * k})(x - @{k})$$
              For $-@{b}x$, it gives
              $$(x - @{6 * k})(x + @{k})$$
        takeaway: The sign of the constant tells you whether to look for a sum or a difference of two factors.
      - id: common-group
        title: A whole group as a factor
        skill: 3
        kind: chain
        variants:
          - {a: 3, k: 4, b: 5}
          - {a: 2, k: 7, b: 3}
          - {a: 5, k: 2, b: 6}
        prompt: |
          Write this expression as a product.
          $$@{a}x(x - @{k}) + @{b}(@{k} - x)$$
        choice:
          right: {value: '"(a*x - b)*(x - k)"', text: '$(@{a}x - @{b})(x - @{k})$'}
          wrong:
            - value: '"(a*x + b)*(x - k)"'
              text: $(@{a}x + @{b})(x - @{k})$
              why: That treats $@{k} - x$ and $x - @{k}$ as the same. They are opposites.
            - value: '"(a*x - b)*(x - k)^2"'
              text: $(@{a}x - @{b})(x - @{k})^2$
              why: That takes the group out once for each term. A common factor comes out just once.
            - value: '"(a*x - b)*(k - x)"'
              text: $(@{a}x - @{b})(@{k} - x)$
              why: That changes the sign of the @{b} without turning its group around, so it is the opposite of the expression.
        verify: sameFn(answer, f(x) = a * x * (x - k) + b * (k - x))
        steps:
          - title: Compare the two groups
            text: |
              They subtract in opposite orders, so one is the negative of the other.
              $$@{k} - x = -(x - @{k})$$
          - title: Make the groups match
            text: |
              Turn the second group around, and move its minus sign out to the @{b}.
              $$@{a}x(x - @{k}) - @{b}(x - @{k})$$
          - title: Take out the shared group
            text: |
              There are $@{a}x$ copies of the group, minus @{b} copies of it.
              $$(@{a}x - @{b})(x - @{k})$$
        takeaway: Reversing a subtraction only changes its sign, so it can still give a common factor.
      - id: factor-a-cubic
        title: Factoring in two stages
        skill: 3
        kind: chain
        variants:
          - {g: 3, B: 6, C: -45, p: 5, q: 3}
          - {g: 2, B: 6, C: -56, p: 7, q: 4}
          - {g: 4, B: -16, C: -48, p: 2, q: 6}
        prompt: |
          Factor completely.
          $$@{poly([g, B, C, 0])}$$
        choice:
          show: '$@{g}x@{factor(it[2])}@{factor(it[3])}$'
          right: {value: '[1, -p, q]'}
          wrong:
            - value: '[1, p, -q]'
              why: That puts the minus sign on the wrong number, which changes the sign of the middle term.
            - value: '[0, -p, q]'
              text: $@{g}(x + @{p})(x - @{q})$
              why: That loses the $x$ of the common factor. Multiplied out, it has no $x^3$-term.
            - value: '[1, -p * g, q]'
              why: That looks for a product of $@{C}$. Once $@{g}x$ is taken out, the constant inside is $@{C / g}$.
        verify: sameFn(u(x) = g * x^answer[1] * (x - answer[2]) * (x - answer[3]), v(x) = g * x^3 + B * x^2 + C * x)
        steps:
          - title: Look for a factor in every term
            text: |
              Each coefficient is a multiple of @{g}, and each term has an $x$. Taking out $@{g}x$ leaves a simpler trinomial.
              $$@{g}x(@{poly([1, B / g, C / g])})$$
          - title: Factor what is inside
            text: |
              We need two numbers with product $@{C / g}$ and sum $@{B / g}$. A negative product means opposite signs.
              $$(@{p})(-@{q}) = @{C / g} \qquad @{p} - @{q} = @{B / g}$$
          - title: Keep all three factors
            text: |
              The common factor is still part of the product, and none of the pieces splits any further.
              $$@{g}x(x + @{p})(x - @{q})$$
        takeaway: Take out the common factor first, and carry it through to the final answer.
      - id: known-factor
        title: Working back from one factor
        skill: 4
        kind: chain
        variants:
          - {p: 4, c: 36}
          - {p: 3, c: 30}
          - {p: 8, c: 40}
        let:
          q: c / p
        prompt: |
          One factor of $x^2 + bx - @{c}$ is $x + @{p}$. What is $b$?
        number:
          answer: p - q
          slips:
            - value: p + q
              why: That takes the other factor as $x + @{q}$, which would make the constant positive.
            - value: -q
              why: That is the number in the other factor. The middle coefficient is its sum with @{p}.
            - value: q - p
              why: That belongs to $(x - @{p})(x + @{q})$, but the given factor has $+@{p}$.
        verify: (-p)^2 + answer * (-p) == c
        steps:
          - title: Write the shape of the other factor
            text: |
              The product starts with $x^2$, so the other factor is $x + q$ for some number $q$.
          - title: Use the constant to find it
            text: |
              The constant comes only from multiplying the two numbers.
              $$@{p}q = -@{c} \quad\text{so}\quad q = -@{q}$$
          - title: Multiply out to see the middle term
            text: |
              The two $x$-terms combine to give $bx$.
              $$\begin{aligned} &(x + @{p})(x - @{q}) \\ &= x^2 - @{q}x + @{p}x - @{c} \end{aligned}$$
              So $b = -@{q} + @{p} = @{p - q}$.
        takeaway: Given one factor of a trinomial, its first and last terms tell you the other.
  - id: further-factoring
    title: Harder Trinomials and Special Forms
    cards:
      - title: Split the middle term
        text: |
          To factor $ax^2 + bx + c$, find two numbers that **multiply to $ac$ and add to $b$**, and use them to split the middle term. Then take a common factor from each pair of terms.

          For $2x^2 + 7x + 6$, the product is 12 and the sum is 7, so use 4 and 3.
          $$\begin{aligned} &2x^2 + 4x + 3x + 6 \\ &= 2x(x + 2) + 3(x + 2) \\ &= (2x + 3)(x + 2) \end{aligned}$$
          If the second pair starts with a minus sign, take out a negative factor.
      - title: A difference of squares
        text: |
          When a sum is multiplied by the matching difference, the middle terms cancel. Read backward, that factors one square minus another.
          $$a^2 - b^2 = (a + b)(a - b)$$
          For example, $64x^2$ is the square of $8x$, so
          $$64x^2 - 1 = (8x + 1)(8x - 1)$$
          A **sum** such as $x^2 + 1$ does not factor with real numbers. After any factoring, see whether a piece can be factored again.
      - title: A perfect-square trinomial
        text: |
          Squaring a binomial gives a square at each end, and **twice** the product of its terms in the middle.
          $$\begin{aligned} (a + b)^2 &= a^2 + 2ab + b^2 \\ (a - b)^2 &= a^2 - 2ab + b^2 \end{aligned}$$
          In $36x^2 - 12x + 1$, the ends are the squares of $6x$ and 1. Twice their product is $12x$, which matches the middle term, so the trinomial is $(6x - 1)^2$.
    problems:
      - id: difference-of-squares
        title: Two terms with no middle
        skill: 6
        variants:
          - {A: 9, B: 16}
          - {A: 25, B: 36}
          - {A: 49, B: 100}
        let:
          a: sqrt(A)
          b: sqrt(B)
        prompt: |
          Which product equals $@{A}x^2 - @{B}$?
        choice:
          show: '$(@{poly(it[1:2])})(@{poly(it[3:4])})$'
          right: {value: '[a, b, a, -b]'}
          wrong:
            - value: '[a, -b, a, -b]'
              why: With two minus signs the middle terms add to $-@{2 * a * b}x$, and the constant turns positive.
            - value: '[A, b, A, -b]'
              why: That takes the square root of $x^2$ but not of the @{A}.
            - value: '[a, B / 2, a, -B / 2]'
              why: That halves @{B} in place of taking its square root.
        verify: sameFn(u(x) = (answer[1] * x + answer[2]) * (answer[3] * x + answer[4]), v(x) = A * x^2 - B)
        steps:
          - title: Write each term as a square
            text: |
              The coefficient needs a square root as well as the $x^2$.
              $$@{A}x^2 = (@{a}x)^2 \qquad @{B} = @{b}^2$$
          - title: Multiply the sum of the roots by their difference
            text: |
              Opposite signs are what make a middle term disappear.
              $$(@{a}x + @{b})(@{a}x - @{b})$$
          - title: Confirm that the middle cancels
            text: |
              Multiplying back gives two $x$-terms that total zero.
              $$@{A}x^2 - @{a * b}x + @{a * b}x - @{B}$$
        takeaway: One square minus another is the sum of their roots times the difference of their roots.
      - id: splitting-in-order
        title: Factoring by grouping, line by line
        skill: 5
        variants:
          - {a: 3, p: 2, q: 4}
          - {a: 2, p: 5, q: 3}
        let:
          b: a * q + p
          c: p * q
        prompt: |
          Order these lines to factor $@{poly([a, b, c])}$ by splitting its middle term.
        order:
          - text: 'Multiply: $@{a} \times @{c} = @{a * c}$'
            why: The product of the outer coefficients is the target for the two numbers.
          - text: Pick the factor pair @{a * q} and @{p}
            why: Of the pairs that multiply to @{a * c}, this one adds to @{b}.
          - text: $@{a}x^2 + @{a * q}x + @{p}x + @{c}$
            why: The chosen pair says how to split $@{b}x$.
          - text: $@{a}x(x + @{q}) + @{p}(x + @{q})$
            why: With four terms, each pair can give up a common factor.
          - text: $(@{a}x + @{p})(x + @{q})$
            why: The group $x + @{q}$ can come out once it shows in both parts.
        steps:
          - title: Find the numbers that split the middle term
            text: |
              They must multiply to $@{a} \times @{c} = @{a * c}$ and add to @{b}. The pair @{a * q} and @{p} does both.
          - title: Rewrite with four terms and factor in pairs
            text: |
              The left pair shares $@{a}x$ and the right pair shares @{p}.
              $$\begin{aligned} &@{a}x^2 + @{a * q}x + @{p}x + @{c} \\ &= @{a}x(x + @{q}) + @{p}(x + @{q}) \end{aligned}$$
          - title: Take out the matching group
            text: |
              Both parts are multiples of $x + @{q}$, which shows that the split was a good one.
              $$(@{a}x + @{p})(x + @{q})$$
        takeaway: The right split makes the same binomial appear in both pairs of terms.
      - id: split-with-signs
        title: A trinomial with a negative constant
        skill: 5
        kind: chain
        variants:
          - {A: 6, B: 7, C: -20, a: 2, p: 5, c: 3, q: 4}
          - {A: 10, B: 11, C: -6, a: 2, p: 3, c: 5, q: 2}
          - {A: 12, B: -7, C: -10, a: 3, p: 2, c: 4, q: 5}
        prompt: |
          Which is the factored form of this trinomial?
          $$@{poly([A, B, C])}$$
        choice:
          show: '$(@{poly(it[1:2])})(@{poly(it[3:4])})$'
          right: {value: '[a, p, c, -q]'}
          wrong:
            - value: '[a, -p, c, q]'
              why: That has the signs the wrong way around, so its middle term is $@{-B}x$.
            - value: '[a, -q, c, p]'
              why: That gets the first and last terms right but pairs the numbers wrongly. Its middle term is $@{coef(a * p - q * c, "x")}$.
            - value: '[1, p * c, 1, -a * q]'
              why: Those two numbers split the middle term. They go straight into the factors only when the trinomial starts with plain $x^2$.
        verify: sameFn(u(x) = (answer[1] * x + answer[2]) * (answer[3] * x + answer[4]), v(x) = A * x^2 + B * x + C)
        steps:
          - title: Find the product and sum to aim for
            text: |
              The product is $(@{A})(@{C}) = @{A * C}$ and the sum is $@{B}$. So the signs are opposite and the sizes differ by @{abs(B)}, which gives @{p * c} and $-@{a * q}$.
          - title: Split the middle term
            text: |
              The two new terms add to $@{B}x$, so the value is unchanged.
              $$@{A}x^2 + @{p * c}x - @{a * q}x - @{-C}$$
          - title: Factor each pair
            text: |
              Take $@{c}x$ from the left pair. Take $-@{q}$ from the right pair, so that both groups have a plus sign.
              $$@{c}x(@{a}x + @{p}) - @{q}(@{a}x + @{p})$$
          - title: Take out the common binomial
            text: |
              What multiplied the two groups becomes the other factor.
              $$(@{a}x + @{p})(@{c}x - @{q})$$
        takeaway: When the second pair starts with a minus sign, take out a negative so that the groups match.
      - id: complete-the-pattern
        title: Making a perfect square
        skill: 6
        kind: chain
        variants:
          - {A: 9, B: 30}
          - {A: 16, B: 56}
          - {A: 25, B: 40}
        let:
          a: sqrt(A)
          b: B / (2 * a)
        prompt: |
          For what number $k$ is this trinomial the square of a binomial?
          $$@{A}x^2 - @{B}x + k$$
        number:
          answer: b^2
          slips:
            - value: (B / 2)^2
              why: That halves @{B} and squares it, as if the binomial began with $x$. It begins with $@{a}x$.
            - value: (B / a)^2
              why: That forgets that the middle term is twice the product of the binomial's terms.
            - value: b
              why: That is the number inside the binomial. The trinomial ends with its square.
        verify: f(x) = A * x^2 - B * x + answer; abs(f(argmin(f, -20, 20))) < 0.0001
        steps:
          - title: Get the start of the binomial from the leading term
            text: |
              The term $@{A}x^2$ is the square of $@{a}x$. The middle term is negative, so the square has the form $(@{a}x - b)^2$.
          - title: Match the middle terms
            text: |
              Expanding gives two middle products of $-@{a}bx$ each, and together they must make $-@{B}x$.
              $$@{2 * a}b = @{B} \quad\text{so}\quad b = @{b}$$
          - title: Square the binomial to find the last term
            text: |
              The constant is $-@{b}$ times itself, so $k = @{b^2}$.
              $$(@{a}x - @{b})^2 = @{A}x^2 - @{B}x + @{b^2}$$
        takeaway: In a perfect square, the middle term is twice the product of the two terms that were squared.
      - id: factor-again
        title: Factoring more than once
        skill: 6
        kind: chain
        variants:
          - {g: 3, N: 48}
          - {g: 2, N: 162}
          - {g: 5, N: 80}
        let:
          s: sqrt(N / g)
          k: sqrt(s)
        prompt: |
          Which is $@{g}x^4 - @{N}$ factored **completely**?
        choice:
          right: $@{g}(x^2 + @{s})(x + @{k})(x - @{k})$
          wrong:
            - text: $@{g}(x^2 + @{s})(x^2 - @{s})$
              why: That is equal to it but not finished, since $x^2 - @{s}$ is another difference of squares.
            - text: $@{g}(x + @{k})^2(x - @{k})^2$
              why: That factors $x^2 + @{s}$ as if it were $x^2 - @{s}$. Only the difference splits that way.
            - text: $@{g}(x^2 + @{s})(x - @{k})(x - @{k})$
              why: That writes $x^2 - @{s}$ as a square. But $(x - @{k})^2$ has a middle term, $-@{2 * k}x$.
        steps:
          - title: Check for a common factor
            text: |
              Neither @{g} nor @{N} is a perfect square, but taking out @{g} uncovers two squares.
              $$@{g}(x^4 - @{s^2})$$
          - title: Factor the difference of squares
            text: |
              The term $x^4$ is the square of $x^2$, and $@{s^2} = @{s}^2$.
              $$@{g}(x^2 + @{s})(x^2 - @{s})$$
          - title: Look at each new factor
            text: |
              No two real numbers multiply to @{s} and add to 0, so $x^2 + @{s}$ stays. But $x^2 - @{s}$ is a difference of squares again.
              $$@{g}(x^2 + @{s})(x + @{k})(x - @{k})$$
        takeaway: Factoring is complete only when no factor can be factored again.
