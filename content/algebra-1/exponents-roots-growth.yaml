skills:
  - Use the product, quotient and power rules for exponents
  - Work with zero and negative exponents
  - Multiply and divide in scientific notation
  - Take perfect-square factors out of a square root
  - Write an exponential rule for a table
  - Predict the result of repeated percent growth or decay
lessons:
  - id: rules-of-exponents
    title: Rules of Exponents
    cards:
      - title: An exponent counts factors
        text: |
          In $x^3$, the **exponent** 3 says that the **base** $x$ is a factor three times. Each rule comes from counting those factors.

          Multiplying joins two lists of factors, and dividing cancels some. A power of a power repeats the whole list.
          $$\begin{aligned} x^m \cdot x^n &= x^{m + n} \\ x^m \div x^n &= x^{m - n} \\ (x^m)^n &= x^{mn} \end{aligned}$$
          None of these is about adding. The sum $x^3 + x^3$ is just two like terms, $2x^3$.
      - title: Mind the base
        text: |
          A power outside parentheses reaches **every** factor inside, numbers included.
          $$(5x^4)^2 = 5^2(x^4)^2 = 25x^8$$
          Without parentheses, it applies only to what it touches, so $5x^2$ squares just the $x$.

          Exponents can be added or subtracted only when the bases match. Sometimes you can make them match. Since $25 = 5^2$,
          $$25^3 \cdot 5 = 5^6 \cdot 5^1 = 5^7$$
      - title: Zero and negative exponents
        text: |
          Each time the exponent drops by 1, you divide by the base: $7^2 = 49$, then $7^1 = 7$, then $7^0 = 1$, then $7^{-1} = \tfrac17$. So for any base except zero,
          $$x^0 = 1 \qquad x^{-n} = \frac{1}{x^n}$$
          A negative exponent means **take the reciprocal**. It does not change the sign of the result. For a fraction, that means turning it upside down.
          $$\left(\frac{2}{7}\right)^{-2} = \left(\frac{7}{2}\right)^2 = \frac{49}{4}$$
    problems:
      - id: which-rule
        title: Four ways to combine powers
        skill: 1
        variants:
          - {m: 6, n: 2}
          - {m: 8, n: 4}
        prompt: |
          Match each expression to its simplest form. Assume that $x$ is not zero.
        match:
          - left: $x^@{m} \cdot x^@{n}$
            right: $x^@{m + n}$
            why: A list of @{m} factors is joined by @{n} more.
          - left: $(x^@{m})^@{n}$
            right: $x^@{m * n}$
            why: There are @{n} groups with @{m} factors in each.
          - left: $x^@{m} \div x^@{n}$
            right: $x^@{m - n}$
            why: Dividing cancels @{n} of the @{m} factors.
          - left: $x^@{m} + x^@{m}$
            right: $2x^@{m}$
            why: Adding like terms changes the coefficient and leaves the exponent alone.
        steps:
          - title: Count the factors in the product and the quotient
            text: |
              Start with @{m} factors of $x$. Multiplying by $x^@{n}$ makes $@{m} + @{n} = @{m + n}$ of them, and dividing by it leaves $@{m} - @{n} = @{m - n}$.
          - title: Count them in the power of a power
            text: |
              The outer exponent uses all of $x^@{m}$ as a factor @{n} times, which makes $@{n} \times @{m} = @{m * n}$ factors of $x$.
          - title: Treat the sum differently
            text: |
              Adding brings in no new factors of $x$. It gives two copies of the same term.
              $$x^@{m} + x^@{m} = 2x^@{m}$$
        takeaway: When you are unsure of an exponent rule, count how many factors there are.
      - id: zero-and-negative
        title: Exponents of zero and less
        skill: 2
        variants:
          - {a: 3, b: 5, c: 16, d: 2, n: 3}
          - {a: 7, b: 4, c: 36, d: 3, n: 2}
          - {a: 6, b: 9, c: 48, d: 4, n: 2}
        prompt: |
          What is the value of this expression?
          $$@{a} \cdot @{b}^0 + @{c} \cdot @{d}^{-@{n}}$$
        number:
          answer: a + c / d^n
          slips:
            - value: c / d^n
              why: That takes $@{b}^0$ as 0. Any nonzero number to the power 0 is 1.
            - value: 1 + c / d^n
              why: That raises the @{a} to the power 0 as well. The exponent belongs only to the @{b}.
            - value: a - c * d^n
              why: That reads $@{d}^{-@{n}}$ as $-@{d^n}$. A negative exponent gives a reciprocal, not a negative number.
        verify: near(answer, a * b / b + iterate(f(x) = x / d, c, n))
        steps:
          - title: Work out the powers before multiplying
            text: |
              A zero exponent gives 1, and a negative exponent gives the reciprocal of the positive power.
              $$@{b}^0 = 1 \qquad @{d}^{-@{n}} = \frac{1}{@{d}^@{n}} = \frac{1}{@{d^n}}$$
          - title: Multiply each by the number in front
            text: |
              The @{a} and the @{c} are not under the exponents, so they keep their values.
              $$@{a} \cdot 1 = @{a} \qquad @{c} \cdot \frac{1}{@{d^n}} = @{c / d^n}$$
          - title: Add the two terms
            text: |
              Both are positive, despite the minus sign in the exponent.
              $$@{a} + @{c / d^n} = @{a + c / d^n}$$
        takeaway: A zero exponent multiplies by 1, and a negative exponent divides.
      - id: power-then-quotient
        title: A power inside a fraction
        skill: 1
        kind: chain
        variants:
          - {a: 4, m: 4, n: 3, c: 2, k: 2}
          - {a: 6, m: 8, n: 2, c: 3, k: 4}
          - {a: 10, m: 6, n: 2, c: 5, k: 3}
        prompt: |
          Simplify, given that $x$ is not zero.
          $$\frac{(@{a}x^@{m})^@{n}}{@{c}x^@{k}}$$
        choice:
          show: '$@{it[1]}x^@{it[2]}$'
          right: {value: '[a^n / c, m * n - k]'}
          wrong:
            - value: '[a / c, m * n - k]'
              why: That raises only $x^@{m}$ to the power @{n}. The @{a} is inside the parentheses too.
            - value: '[a^n / c, m + n - k]'
              why: That adds the exponents @{m} and @{n}. A power of a power multiplies them.
            - value: '[a^n / c, m * n / k]'
              why: That divides the exponent @{m * n} by @{k}. Dividing cancels @{k} factors, so subtract.
        verify: sameFn(f(x) = answer[1] * x^answer[2], g(x) = (a * x^m)^n / (c * x^k), 1, 2)
        steps:
          - title: Apply the outer power to each factor
            text: |
              The top is @{n} copies of $@{a}x^@{m}$ multiplied together, so the number is raised as well as the letter.
              $$@{a}^@{n} \cdot x^{@{m} \cdot @{n}} = @{a^n}x^@{m * n}$$
          - title: Divide the numbers
            text: |
              The coefficients are ordinary numbers, so they divide in the ordinary way: $@{a^n} \div @{c} = @{a^n / c}$.
          - title: Cancel the factors of x
            text: |
              The @{k} factors below cancel @{k} of the @{m * n} above.
              $$\frac{@{a^n}x^@{m * n}}{@{c}x^@{k}} = @{a^n / c}x^@{m * n - k}$$
        takeaway: In a quotient, divide the coefficients but subtract the exponents.
      - id: rank-the-powers
        title: Putting powers in order
        skill: 2
        variants:
          - {b: 3}
          - {b: 4}
          - {b: 5}
        prompt: |
          Put these numbers in order from **least** to **greatest**.
        order:
          - text: $(-@{b})^{-1}$
            why: This is $-\frac{1}{@{b}}$, the only negative number, because its base is negative.
          - text: $@{b}^{-2}$
            why: This is $\frac{1}{@{b^2}}$, which is small but above zero.
          - text: $@{b}^{-1}$
            why: This is $\frac{1}{@{b}}$, which is larger than $\frac{1}{@{b^2}}$ because it divides by @{b} only once.
          - text: $(-@{b})^0$
            why: A zero exponent gives 1, even on a negative base, and that is more than $\frac{1}{@{b}}$.
          - text: $\left(\frac{1}{@{b}}\right)^{-2}$
            why: Flipping the fraction and squaring gives @{b^2}, the only value above 1.
        verify: (-b)^(-1) < b^(-2) and b^(-2) < b^(-1) and b^(-1) < (-b)^0 and (-b)^0 < (1 / b)^(-2)
        steps:
          - title: Turn negative exponents into reciprocals
            text: |
              The minus sign in an exponent never decides the sign of the result. Only a negative base can make it negative.
              $$@{b}^{-1} = \frac{1}{@{b}} \qquad @{b}^{-2} = \frac{1}{@{b^2}}$$
              $$(-@{b})^{-1} = -\frac{1}{@{b}}$$
          - title: Handle the fraction and the zero exponent
            text: |
              The reciprocal of $\frac{1}{@{b}}$ is @{b}, so this negative exponent makes the number larger.
              $$\left(\frac{1}{@{b}}\right)^{-2} = @{b}^2 = @{b^2}$$
              The parentheses put all of $-@{b}$ under the zero exponent, so $(-@{b})^0 = 1$.
          - title: Line up the values
            text: |
              Of the two positive fractions, the one with the larger denominator is smaller.
              $$-\frac{1}{@{b}} < \frac{1}{@{b^2}} < \frac{1}{@{b}} < 1 < @{b^2}$$
        takeaway: A negative exponent flips a number over, but never changes its sign.
      - id: common-base
        title: Powers with different bases
        skill: 2
        kind: chain
        variants:
          - {b: 2, p: 2, m: 5, q: 3, k: 2}
          - {b: 3, p: 3, m: 2, q: 2, k: 4}
          - {b: 2, p: 4, m: 3, q: 2, k: 5}
        prompt: |
          What exponent $n$ makes this true?
          $$\frac{@{b^p}^@{m}}{@{b^q}^{-@{k}}} = @{b}^n$$
        number:
          answer: p * m + q * k
          slips:
            - value: p * m - q * k
              why: That subtracts @{q * k}. The exponent below is $-@{q * k}$, and subtracting a negative adds.
            - value: m + k
              why: That subtracts the exponents while the bases are still @{b^p} and @{b^q}. The rule needs one base.
        verify: near(b^answer * (b^q)^(-k), (b^p)^m)
        steps:
          - title: Look for a base that all three share
            text: |
              The quotient rule needs matching bases. Both numbers on the left are powers of @{b}, since $@{b^p} = @{b}^@{p}$ and $@{b^q} = @{b}^@{q}$.
          - title: Rewrite the top and the bottom
            text: |
              Each is now a power of a power, so multiply the exponents, keeping their signs.
              $$(@{b}^@{p})^@{m} = @{b}^@{p * m}$$
              $$(@{b}^@{q})^{-@{k}} = @{b}^{-@{q * k}}$$
          - title: Subtract the bottom exponent
            text: |
              Dividing by a tiny number gives a large result, and the exponent grows to match.
              $$n = @{p * m} - (-@{q * k}) = @{p * m + q * k}$$
        takeaway: Rewrite powers with one common base before you combine their exponents.
  - id: scientific-notation-and-roots
    title: Scientific Notation and Roots
    cards:
      - title: A front number and a power of ten
        text: |
          **Scientific notation** writes a number as $a \times 10^n$, where $a$ is at least 1 and less than 10. So 52,000 is $5.2 \times 10^4$, and 0.003 is $3 \times 10^{-3}$.

          If the front number is out of range, trade a factor of ten. When one part gets smaller, the other must get larger.
          $$\begin{aligned} 63 \times 10^4 &= 6.3 \times 10^5 \\ 0.7 \times 10^4 &= 7 \times 10^3 \end{aligned}$$
      - title: Work on the two parts separately
        text: |
          To multiply, multiply the front numbers and **add** the exponents. To divide, divide the front numbers and **subtract** the exponents. Then bring the front number back into range.
          $$\begin{aligned} \frac{2 \times 10^3}{8 \times 10^{-4}} &= 0.25 \times 10^7 \\ &= 2.5 \times 10^6 \end{aligned}$$
          The 7 comes from $3 - (-4)$. A large result makes sense here, because a tiny number fits into 2000 a great many times.
      - title: Simplifying a square root
        text: |
          For numbers that are not negative, $\sqrt{ab} = \sqrt{a} \cdot \sqrt{b}$. To simplify a root, split off its **largest perfect-square factor**: 4, 9, 16, 25, 36 and so on.
          $$\sqrt{63} = \sqrt{9} \cdot \sqrt{7} = 3\sqrt{7}$$
          There is no such rule for sums: $\sqrt{9} + \sqrt{16}$ is 7, but $\sqrt{25}$ is 5. Roots add as like terms when the numbers under them match.
          $$3\sqrt{7} + 2\sqrt{7} = 5\sqrt{7}$$
    problems:
      - id: simplify-a-root
        title: A square root in simplest form
        skill: 4
        variants:
          - {N: 48, k: 4}
          - {N: 72, k: 6}
          - {N: 45, k: 3}
        let:
          r: N / k^2
        prompt: |
          Which expression equals $\sqrt{@{N}}$?
        choice:
          show: '$@{it[1]}\sqrt{@{it[2]}}$'
          right: {value: '[k, r]'}
          wrong:
            - value: '[k^2, r]'
              why: That brings the factor @{k^2} outside without taking its square root.
            - value: '[r, k]'
              why: That swaps the two numbers. The @{r} is not a perfect square, so it is the one that stays inside.
            - value: '[k, k * r]'
              why: That divides the inside by only @{k}. A @{k} outside the root uses up a factor of @{k^2} inside.
        verify: answer[1]^2 * answer[2] == N
        steps:
          - title: Look for the largest perfect-square factor
            text: |
              Try 4, 9, 16, 25 and 36. The largest that divides @{N} is @{k^2}, since $@{N} = @{k^2} \times @{r}$.
          - title: Take the root of each factor
            text: |
              The root of @{k^2} is a whole number. The @{r} has no square factor to give up, so it stays inside.
              $$\sqrt{@{N}} = \sqrt{@{k^2}} \cdot \sqrt{@{r}} = @{k}\sqrt{@{r}}$$
          - title: Square the result to check
            text: |
              A square root of @{N} must give @{N} when it is squared.
              $$(@{k}\sqrt{@{r}})^2 = @{k^2} \times @{r} = @{N}$$
        takeaway: A perfect square leaves a root as its own square root, and the other factor stays inside.
      - id: scientific-product
        title: A product in scientific notation
        skill: 3
        variants:
          - {a: 4, m: 7, b: 6, n: -3}
          - {a: 5, m: -8, b: 7, n: 2}
          - {a: 8, m: 5, b: 4, n: 3}
        let:
          f: a * b / 10
        prompt: |
          Write this product in scientific notation.
          $$(@{a} \times 10^@{m})(@{b} \times 10^@{n})$$
        choice:
          show: '$@{f} \times 10^@{it}$'
          right: {value: m + n + 1}
          wrong:
            - value: m + n
              why: That shrinks @{a * b} to @{f} without giving the lost factor of ten to the exponent.
            - value: m + n - 1
              why: That moves the exponent the wrong way. The front number got smaller, so the power of ten must get larger.
            - value: m * n + 1
              why: That multiplies the exponents $@{m}$ and $@{n}$. In a product of powers, they add.
        verify: near(a * b / 10 * 10^answer / (b * 10^n), a * 10^m)
        steps:
          - title: Multiply the front numbers
            text: |
              Factors can be multiplied in any order, so pair up the plain numbers: $@{a} \times @{b} = @{a * b}$.
          - title: Multiply the powers of ten
            text: |
              They have the same base, so add the exponents.
              $$10^{@{m} + @{par(n)}} = 10^@{m + n}$$
          - title: Bring the front number into range
            text: |
              The front number must be less than 10. Since $@{a * b} = @{f} \times 10$, one more ten joins the power.
              $$@{a * b} \times 10^@{m + n} = @{f} \times 10^@{m + n + 1}$$
        takeaway: When you divide the front number by ten, add one to the exponent.
      - id: grains-in-a-load
        title: Counting grains by mass
        skill: 3
        kind: chain
        variants:
          - {a: 2, m: 3, b: 2.5, n: -5, what: rice}
          - {a: 2.4, m: 4, b: 4, n: -5, what: wheat}
          - {a: 1.5, m: 2, b: 6, n: -6, what: millet}
        let:
          f: round(a / b, 6)
        prompt: |
          A load of @{what} has a mass of $@{a} \times 10^@{m}$ kg. One grain has a mass of $@{b} \times 10^@{n}$ kg. How many grains are in the load?
        choice:
          show: '$@{sci(it, 2)}$'
          right: {value: f * 10^(m - n)}
          wrong:
            - value: f * 10^(m + n)
              why: That adds the exponents. Dividing subtracts them, and $@{m} - (@{n})$ is @{m - n}.
            - value: f * 10^(m - n + 1)
              why: That turns @{f} into @{10 * f} without taking a factor of ten from the power.
            - value: f * 10^(m - n + 2)
              why: That raises the exponent when @{f} becomes @{10 * f}. The front number grew, so the power must shrink.
        verify: near(answer * b * 10^n, a * 10^m)
        steps:
          - title: Decide which operation counts the grains
            text: |
              We want to know how many times one grain's mass fits into the load's, so divide.
              $$\frac{@{a} \times 10^@{m}}{@{b} \times 10^@{n}}$$
          - title: Divide each part separately
            text: |
              The front numbers give $@{a} \div @{b} = @{f}$. For the powers of ten, subtract the bottom exponent.
              $$10^{@{m} - (@{n})} = 10^@{m - n}$$
          - title: Put the result in scientific notation
            text: |
              The front number is below 1. Make it ten times as large, and lower the exponent by one to balance that.
              $$@{f} \times 10^@{m - n} = @{sci(f * 10^(m - n), 2)}$$
        takeaway: Dividing by a power of ten with a negative exponent makes a number larger.
      - id: product-of-roots
        title: Multiplying two roots
        skill: 4
        variants:
          - {c: 2, g: 3, p: 2, q: 5}
          - {c: 3, g: 5, p: 2, q: 3}
          - {c: 4, g: 7, p: 2, q: 3}
        let:
          N: g^2 * p * q
        prompt: |
          What whole number $k$ makes this true?
          $$@{c}\sqrt{@{g * p}} \cdot \sqrt{@{g * q}} = k\sqrt{@{p * q}}$$
        number:
          answer: c * g
          slips:
            - value: c * g^2
              why: That brings @{g^2} out of the root unchanged. It comes out as its square root, @{g}.
            - value: c + g
              why: That adds the @{g} from the root to the @{c} in front. They are factors, so they multiply.
            - value: g
              why: That simplifies the roots but drops the @{c} that was already in front.
        verify: near(c * sqrt(g * p) * sqrt(g * q), answer * sqrt(p * q))
        steps:
          - title: Put the two roots under one sign
            text: |
              Neither root simplifies alone, but a product of roots is the root of the product.
              $$\sqrt{@{g * p}} \cdot \sqrt{@{g * q}} = \sqrt{@{N}}$$
          - title: Find the square that has appeared
            text: |
              Both @{g * p} and @{g * q} have a factor of @{g}, so their product has a factor of @{g^2}.
              $$\sqrt{@{N}} = \sqrt{@{g^2} \cdot @{p * q}} = @{g}\sqrt{@{p * q}}$$
          - title: Bring back the number in front
            text: |
              The @{c} multiplies the whole product.
              $$@{c} \cdot @{g}\sqrt{@{p * q}} = @{c * g}\sqrt{@{p * q}}$$
              So $k = @{c * g}$.
        takeaway: A factor shared by two roots becomes a perfect square when you multiply them.
      - id: two-square-tiles
        title: Two squares side by side
        skill: 4
        kind: chain
        variants:
          - {A: 50, B: 18, r: 2}
          - {A: 48, B: 12, r: 3}
          - {A: 80, B: 45, r: 5}
        let:
          p: sqrt(A / r)
          q: sqrt(B / r)
        prompt: |
          Two square tiles with areas of @{A} cm² and @{B} cm² sit side by side. What is their exact total width, in centimeters?
        figures:
          - alt: A square of area @{A} square centimeters touches a square of area @{B}. The width of both together is marked with a question mark.
            diagram: |
              height 150
              rect 0,0 @{p},@{p} "@{A} cm²" fill blue
              rect @{p},0 @{p + q},@{q} "@{B} cm²" fill orange
              dim 0,0 @{p + q},0 "?" below
        choice:
          show: '$@{it[1]}\sqrt{@{it[2]}}$'
          right: {value: '[p + q, r]'}
          wrong:
            - value: '[1, A + B]'
              text: $\sqrt{@{A + B}}$
              why: That adds the areas under one root, which gives the side of a single square with the combined area.
            - value: '[p^2 + q^2, r]'
              why: That brings @{p^2} and @{q^2} out of the roots without taking their square roots.
            - value: '[p * q, r]'
              why: That multiplies the @{p} and the @{q}. The sides are laid end to end, so they add.
        verify: near((answer[1] * sqrt(answer[2]) - sqrt(A)), sqrt(B))
        steps:
          - title: Get each side from its area
            text: |
              A square's area is its side squared, so the sides are $\sqrt{@{A}}$ and $\sqrt{@{B}}$ cm.
          - title: Simplify both roots
            text: |
              They cannot be combined while the numbers under them differ. Take a perfect square out of each.
              $$\begin{aligned} \sqrt{@{A}} &= \sqrt{@{p^2} \cdot @{r}} = @{p}\sqrt{@{r}} \\ \sqrt{@{B}} &= \sqrt{@{q^2} \cdot @{r}} = @{q}\sqrt{@{r}} \end{aligned}$$
          - title: Add them as like terms
            text: |
              Both sides are now counted in lengths of $\sqrt{@{r}}$ cm, so add the counts.
              $$@{p}\sqrt{@{r}} + @{q}\sqrt{@{r}} = @{p + q}\sqrt{@{r}}$$
        takeaway: To add roots, simplify them until they match, and never add the numbers under them.
  - id: growth-and-decay
    title: Growth and Decay
    cards:
      - title: Equal steps, equal ratios
        text: |
          A linear pattern adds the same amount at each step. An **exponential** pattern multiplies by the same **factor**.
          $$y = a \cdot b^x$$
          Here $a$ is the value at $x = 0$, and $b$ is the factor for each step of 1 in $x$.

          If the inputs 0, 1, 2, 3 give 7, 14, 28, 56, each output divided by the one before is 2. So $y = 7 \cdot 2^x$. Two steps multiply by $2^2$, and a step back divides by 2.
      - title: A percent change is a factor
        text: |
          After a 7% rise you have 107% of what you had, so multiply by 1.07. After a 7% fall you have 93%, so multiply by 0.93. With the rate $r$ written as a decimal,
          $$\begin{aligned} \text{growth factor} &= 1 + r \\ \text{decay factor} &= 1 - r \end{aligned}$$
          The factor describes what you **have** afterward, not what was gained or lost.
      - title: Each change acts on the latest value
        text: |
          A repeated percent change multiplies by its factor once for each period, so the number of periods is the exponent.

          A town of 5000 grows by 10% every decade. Thirty years is 3 periods.
          $$5000 \times 1.1^3 = 6655$$
          That is more than a single 30% rise, which gives 6500, because each decade's 10% is taken from a larger town.
    problems:
      - id: percent-factors
        title: From a percent to a rule
        skill: 6
        variants:
          - {r: 4, a: 500}
          - {r: 3, a: 200}
        prompt: |
          An amount starts at @{a} and changes by the same percent every year. Match each change to the amount after $t$ years.
        match:
          - left: Grows by @{r}%
            right: $@{a}(@{1 + r / 100})^t$
            why: Each year ends with @{100 + r}% of what it began with.
          - left: Grows by @{10 * r}%
            right: $@{a}(@{1 + r / 10})^t$
            why: The whole amount plus @{r / 10} of it makes a factor of @{1 + r / 10}.
          - left: Shrinks by @{r}%
            right: $@{a}(@{1 - r / 100})^t$
            why: Losing @{r}% leaves @{100 - r}% each year.
          - left: Shrinks by @{100 - 10 * r}%
            right: $@{a}(@{r / 10})^t$
            why: Losing @{100 - 10 * r}% leaves only @{10 * r}%, and the factor is what is left.
        steps:
          - title: Write each percent as a decimal
            text: |
              Percent means hundredths, so @{r}% is @{r / 100}, @{10 * r}% is @{r / 10} and @{100 - 10 * r}% is @{1 - r / 10}.
          - title: Add the gains to one whole
            text: |
              A growing amount keeps all that it had and gains more.
              $$\begin{aligned} 1 + @{r / 100} &= @{1 + r / 100} \\ 1 + @{r / 10} &= @{1 + r / 10} \end{aligned}$$
          - title: Take the losses from one whole
            text: |
              A shrinking amount is multiplied by the part that remains.
              $$\begin{aligned} 1 - @{r / 100} &= @{1 - r / 100} \\ 1 - @{1 - r / 10} &= @{r / 10} \end{aligned}$$
        takeaway: The distance of a factor from 1 is the percent change, and its side of 1 tells growth from decay.
      - id: rule-from-table
        title: A rule for a multiplying table
        skill: 5
        variants:
          - {p: 12, q: 36, r: 108}
          - {p: 20, q: 80, r: 320}
          - {p: 10, q: 50, r: 250}
        let:
          b: q / p
          a: p / b
        prompt: |
          Which rule fits every row of this table?

          | $x$ | $y$ |
          |---|---|
          | 1 | @{p} |
          | 2 | @{q} |
          | 3 | @{r} |
        choice:
          show: '$y = @{it[1]} \cdot @{it[2]}^x$'
          right: {value: '[a, b, 0]'}
          wrong:
            - value: '[p, b, 0]'
              why: That starts from @{p}, the value at $x = 1$. The front number is the value at $x = 0$.
            - value: '[b, a, 0]'
              why: That swaps the starting value and the factor. The number under the exponent is the one that repeats.
            - value: '[2 * p - q, 1, q - p]'
              text: $y = @{poly([q - p, 2 * p - q])}$
              why: That adds @{q - p} at each step, which fits two rows but gives @{2 * q - p} at $x = 3$.
        verify: f(x) = answer[1] * answer[2]^x + answer[3] * x; f(1) == p and f(2) == q and f(3) == r
        steps:
          - title: See whether the outputs add or multiply
            text: |
              The differences, @{q - p} and @{r - q}, are not equal, so the rule is not linear. The ratios are equal.
              $$\frac{@{q}}{@{p}} = @{b} \qquad \frac{@{r}}{@{q}} = @{b}$$
          - title: Step back to an input of zero
            text: |
              The rule's front number is the output at $x = 0$, which the table leaves out. A step back undoes one multiplication.
              $$@{p} \div @{b} = @{a}$$
          - title: Write the rule and test the last row
            text: |
              The rule is $y = @{a} \cdot @{b}^x$. Work out the power before multiplying.
              $$@{a} \cdot @{b}^3 = @{a} \cdot @{b^3} = @{r}$$
        takeaway: The front number of an exponential rule is the output at zero, which may not be the table's first row.
      - id: car-value
        title: A car that loses value
        skill: 6
        variants:
          - {P: 24000, r: 15, t: 3}
          - {P: 30000, r: 20, t: 4}
          - {P: 18000, r: 10, t: 3}
        let:
          b: 1 - r / 100
          V: round(P * b^t, 4)
        prompt: |
          A car is worth @{money(P, 0)}. Each year it loses @{r}% of the value that it had at the start of that year. What is it worth after @{t} years?
        number:
          answer: V
          unit: $
          slips:
            - value: P * (1 - r * t / 100)
              why: That takes off @{money(P * r / 100, 0)} every year. Later losses are smaller, because they are @{r}% of a lower value.
            - value: P - V
              why: That is the value lost. The question asks for the value that remains.
            - value: P * (r / 100)^t
              why: That multiplies by @{r / 100}, the part lost each year. The factor is the part kept, @{b}.
        verify: near(answer, iterate(f(v) = v - v * r / 100, P, t))
        steps:
          - title: Find the part that is kept each year
            text: |
              Losing @{r}% leaves @{100 - r}%, so each year multiplies the value by $1 - @{r / 100} = @{b}$.
          - title: Apply that factor once for each year
            text: |
              Each year acts on what the year before left, so the factors multiply together.
              $$@{b}^@{t} = @{round(b^t, 8)}$$
          - title: Take that share of the starting value
            text: |
              This is the fraction of the @{money(P, 0)} that is still there.
              $$@{commas(P)} \times @{round(b^t, 8)} = @{money(V, 0)}$$
        takeaway: Repeated percent losses multiply, so they take away less than the percents added together.
      - id: table-with-gaps
        title: An exponential table that skips
        skill: 5
        kind: chain
        variants:
          - {p: 5, q: 45, r: 405}
          - {p: 3, q: 48, r: 768}
          - {p: 16, q: 36, r: 81}
        let:
          k: q / p
          b: sqrt(k)
        prompt: |
          This table follows a rule $y = a \cdot b^x$, where $b$ is positive. What is $y$ when $x = 5$?

          | $x$ | $y$ |
          |---|---|
          | 0 | @{p} |
          | 2 | @{q} |
          | 4 | @{r} |
        number:
          answer: r * b
          slips:
            - value: r * k
              why: That multiplies by @{k} again, which is two steps. It gives the value at $x = 6$.
            - value: r * k / 2
              why: That halves @{k} to get the factor for one step. Two steps multiply by $b \cdot b$, so take a square root.
            - value: (r + r * k) / 2
              why: That goes halfway between the values at 4 and 6, as if the growth were linear there.
        verify: near((answer / p)^2, (q / p)^5)
        steps:
          - title: Find the ratio between rows
            text: |
              Each row is $@{q} \div @{p} = @{k}$ times the one before. But the rows are **two** steps of $x$ apart.
          - title: Find the factor for a single step
            text: |
              Two steps multiply by $b$ twice, so $b^2 = @{k}$. Since $b$ is positive,
              $$b = \sqrt{@{k}} = @{b}$$
          - title: Write the rule and use it
            text: |
              The value at zero is @{p}, so $y = @{p} \cdot @{b}^x$.
              $$@{p} \cdot @{b}^5 = @{r * b}$$
              That is one step past the last row, since $@{r} \times @{b} = @{r * b}$.
        takeaway: When a table's inputs go up by 2, the ratio between its rows is the square of the factor.
      - id: growth-by-periods
        title: Growth measured over several hours
        skill: 6
        kind: chain
        variants:
          - {P: 800, Q: 1200, h: 3, T: 12}
          - {P: 500, Q: 600, h: 2, T: 6}
          - {P: 640, Q: 800, h: 4, T: 12}
        let:
          b: Q / P
          n: T / h
          V: round(P * b^n, 6)
        prompt: |
          A yeast culture starts with @{P} cells, and has @{Q} after @{h} hours. It keeps growing by the same **percent** every @{h} hours. How many cells does it have @{T} hours after the start?
        number:
          answer: V
          slips:
            - value: P + n * (Q - P)
              why: That adds @{Q - P} cells in every period. The same percent of a larger culture is a larger gain.
            - value: Q * b^n
              why: That applies all @{n} periods to @{Q}, which already includes one of them.
            - value: round(P * b^T)
              why: That applies the growth every hour. It happens once every @{h} hours, so the exponent is @{n}.
        verify: near(answer, iterate(f(v) = v + v * (Q - P) / P, Q, T / h - 1))
        steps:
          - title: Find the factor for one period
            text: |
              Divide the new count by the old one.
              $$\frac{@{Q}}{@{P}} = @{b}$$
              So the culture grows by @{100 * (Q - P) / P}% every @{h} hours.
          - title: Count the periods
            text: |
              The factor applies once a period, not once an hour. There are $@{T} \div @{h} = @{n}$ periods.
          - title: Grow the starting count
            text: |
              The periods are counted from the start, so begin with @{P} cells.
              $$@{P} \times @{b}^@{n} = @{V}$$
        takeaway: The exponent counts how many times the change happens, which need not be the number of hours or years.
      - id: up-then-down
        title: Gains followed by losses
        skill: 6
        kind: chain
        variants:
          - {r: 20}
          - {r: 30}
          - {r: 50}
        let:
          u: 1 + r / 100
          d: 1 - r / 100
          k: round((u * d)^2, 8)
        prompt: |
          A share's price rises by @{r}% in each of two years, then falls by @{r}% in each of the next two. What percent of its starting price is it worth at the end?
        number:
          answer: round(100 * k, 6)
          unit: '%'
          slips:
            - value: '100'
              why: That lets the rises and falls cancel. A fall of @{r}% is taken from the raised price, so it removes more than a rise of @{r}% added.
            - value: 100 * u * d
              why: That covers one rise and one fall. There are two of each.
            - value: 100 - 100 * k
              why: That is the percent lost, and the question asks what percent remains.
        verify: 'near(answer, iterate(f(v, k) = k <= 2 ? v + v * r / 100 : v - v * r / 100, 100, 4))'
        steps:
          - title: Write each change as a factor
            text: |
              A rise of @{r}% multiplies the price by @{u}, and a fall of @{r}% multiplies it by @{d}.
          - title: Multiply the four factors
            text: |
              Each year acts on the price left by the year before, whatever the starting price was.
              $$\begin{aligned} @{u}^2 \times @{d}^2 &= @{round(u^2, 6)} \times @{round(d^2, 6)} \\ &= @{k} \end{aligned}$$
          - title: Read the result as a percent
            text: |
              The share keeps @{round(100 * k, 6)}% of its price. It ends lower because a rise and a fall together multiply by $@{u} \times @{d} = @{round(u * d, 6)}$, which is less than 1.
        takeaway: Equal percent gains and losses do not cancel, because their factors multiply to less than 1.
