skills:
  - Factor cubics by grouping
  - Factor sums and differences of cubes
  - Divide one polynomial by another
  - Use the remainder theorem to test factors
  - List a polynomial's possible rational roots
  - Finish solving a cubic from one known root
lessons:
  - id: factoring-cubics
    title: Factoring Cubics
    cards:
      - title: Factor in pairs
        text: |
          With four terms, take the common factor out of the first two and out of the last two. If the same binomial is left both times, it is a factor of the whole.
          $$\begin{aligned} &x^3 + x^2 + 8x + 8 \\ &= x^2(x + 1) + 8(x + 1) \\ &= (x^2 + 8)(x + 1) \end{aligned}$$
          To solve an equation, then set each factor to zero.
      - title: Two patterns for cubes
        text: |
          A sum of cubes $a^3 + b^3$ factors as
          $$(a + b)(a^2 - ab + b^2)$$
          and a difference $a^3 - b^3$ factors as
          $$(a - b)(a^2 + ab + b^2)$$
          The short factor keeps the original sign, and the middle term takes the opposite one so that the cross terms cancel. Remove any common factor before looking for cubes.
    problems:
      - id: group-with-a-minus
        title: Grouping four terms
        skill: 1
        variants:
          - {p: 4, q: 3}
          - {p: 2, q: 7}
          - {p: 6, q: 5}
        prompt: |
          Factor $@{poly([1, p, -q, -p * q])}$.
        choice:
          show: '$(x^2 @{signed(it[1])})(x @{signed(it[2])})$'
          right: {value: '[-q, p]'}
          wrong:
            - value: '[-q, -p]'
              why: Taking $-@{q}$ out of $-@{p * q}$ leaves $+@{p}$.
            - value: '[q, p]'
              why: The second pair's common factor must be negative, since both its terms are.
            - value: '[p, -q]'
              why: That swaps the two constants, and the middle coefficients with them.
        verify: sameFn(f(x) = (x^2 + answer[1]) * (x + answer[2]), "x^3 + p*x^2 - q*x - p*q")
        steps:
          - title: Factor the first pair of terms
            text: |
              Both contain $x^2$, so they make $x^2(x + @{p})$.
          - title: Make the same binomial appear in the second pair
            text: |
              That takes a negative common factor.
              $$-@{q}x - @{p * q} = -@{q}(x + @{p})$$
          - title: Take out the shared binomial
            text: |
              Its two multipliers form the other factor, giving $(x^2 - @{q})(x + @{p})$.
        takeaway: Factor a negative from the second pair when that makes the binomials match.
      - id: cube-patterns
        title: Telling cube patterns apart
        skill: 2
        variants:
          - {b: 2}
          - {b: 3}
        prompt: |
          Match each polynomial to a quadratic factor of it.
        match:
          - left: $x^3 + @{b^3}$
            right: $x^2 - @{b}x + @{b^2}$
            why: A sum of cubes has a negative middle term, which is not doubled.
          - left: $x^3 - @{b^3}$
            right: $x^2 + @{b}x + @{b^2}$
            why: A difference of cubes has a positive middle term, which is not doubled.
          - left: $(x + @{b})^3$
            right: $x^2 + @{2 * b}x + @{b^2}$
            why: Two of its three equal factors make this perfect square.
          - left: $(x - @{b})^3$
            right: $x^2 - @{2 * b}x + @{b^2}$
            why: This is $(x - @{b})^2$, with its doubled middle term.
        steps:
          - title: Separate cubed binomials from sums of cubes
            text: |
              A cubed binomial contains its own square, whose middle term has size $2 \times @{b} = @{2 * b}$ and keeps the binomial's sign.
          - title: Identify the cubes in the other two
            text: |
              Since $@{b^3} = @{b}^3$, their short factors are $x + @{b}$ and $x - @{b}$.
          - title: Build their long factors
            text: |
              The middle term is just $@{b}x$, with the opposite sign. The sum gets $-@{b}x$, and the difference gets $+@{b}x$.
        takeaway: The quadratic factor of a sum or difference of cubes is not a perfect square.
      - id: hidden-cubes
        title: Cubes behind a common factor
        skill: 2
        kind: chain
        variants:
          - {g: 2, a: 2, b: 3}
          - {g: 3, a: 3, b: 4}
          - {g: 4, a: 2, b: 5}
        prompt: |
          The polynomial $@{g * a^3}x^3 + @{g * b^3}$ has a factor $@{a^2}x^2 + kx + @{b^2}$, where $k$ is real. What is $k$?
        number:
          answer: -a * b
          slips:
            - value: -2 * a * b
              why: That doubles the middle term, as in a perfect square.
            - value: a * b
              why: For a sum of cubes, the middle term is negative.
        verify: sameFn(f(x) = (a^3 * x^3 + b^3) / (a * x + b), h(x) = a^2 * x^2 + answer * x + b^2, 1, 5)
        steps:
          - title: Remove the common factor
            text: |
              Neither coefficient is a cube yet, but both divide by @{g}.
              $$@{g}(@{a^3}x^3 + @{b^3})$$
          - title: Take the cube root of each term
            text: |
              The inside is $(@{a}x)^3 + @{b}^3$, so one factor is $@{a}x + @{b}$.
          - title: Form the middle term of the other factor
            text: |
              It is the opposite of the product of the two cube roots: $k = -(@{a})(@{b}) = @{-a * b}$.
        takeaway: Take out a common factor first, and a pattern of cubes may appear.
      - id: grouping-to-solve
        title: The lines of a solution by grouping
        skill: 1
        prompt: |
          Order these lines to solve $x^3 + 18 = 2x^2 + 9x$.
        order:
          - text: $x^3 - 2x^2 - 9x + 18 = 0$
            why: Factoring finds roots only when one side is zero.
          - text: $x^2(x - 2) - 9(x - 2) = 0$
            why: The four terms on one side can now be factored in pairs.
          - text: $(x^2 - 9)(x - 2) = 0$
            why: The pairs have revealed the shared binomial.
          - text: $(x - 3)(x + 3)(x - 2) = 0$
            why: The new quadratic factor is a difference of squares.
        steps:
          - title: Make one side zero
            text: |
              Subtract $2x^2 + 9x$ from both sides, and arrange the powers from highest to lowest.
          - title: Factor by grouping
            text: |
              Both pairs leave $x - 2$, with multipliers $x^2$ and $-9$.
          - title: Keep going until every factor is linear
            text: |
              Splitting $x^2 - 9$ shows all three roots: $3$, $-3$ and $2$.
        takeaway: After grouping, check whether the quadratic factor splits further.
      - id: only-real-root
        title: The real root of a cubic
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 7, q: 4}
          - {a: 4, b: 5, q: 9}
          - {a: 5, b: 3, q: 16}
        prompt: |
          Find the largest real solution of this equation.
          $$@{poly([a, -b, a * q, -b * q])} = 0$$
        number:
          answer: b / a
          slips:
            - value: sqrt(q)
              why: That treats $x^2 + @{q}$ as a difference of squares. It is never zero for real $x$.
        verify: near(answer, root("a*x^3 - b*x^2 + a*q*x - b*q", -20, 20))
        steps:
          - title: Look for pairs with a shared binomial
            text: |
              Taking out $x^2$ and @{q} leaves the same one twice.
              $$(x^2 + @{q})(@{a}x - @{b}) = 0$$
          - title: Test whether the quadratic factor can be zero
            text: |
              It would need $x^2 = -@{q}$, which no real number satisfies.
          - title: Solve the linear factor
            text: |
              It gives the only real solution.
              $$x = \frac{@{b}}{@{a}} = @{b / a}$$
        takeaway: A factor that is a square plus a positive number gives no real roots.
  - id: dividing-polynomials
    title: Dividing Polynomials
    cards:
      - title: Divide, multiply, subtract
        text: |
          In **long division**, divide the leading terms, multiply back, subtract, and repeat until what is left has a lower degree than the divisor.

          **Synthetic division** by $x - r$ is a shortcut on the coefficients, with 0 for any missing power. Bring down the first; then keep multiplying by $r$ and adding the next. The last result is the remainder.

          To divide $x^2 + 3x - 4$ by $x - 2$, bring down 1. Then $3 + 2(1) = 5$ and $-4 + 2(5) = 6$, so the quotient is $x + 5$ and the remainder is 6.
      - title: A remainder is a value
        text: |
          Division says that $P(x) = (x - r)Q(x) + R$. Put in $x = r$, and the first term vanishes, so the remainder is simply $P(r)$.

          That means $x - r$ is a factor exactly when $P(r) = 0$. For example, $x - 1$ divides $x^9 - 1$, and no division is needed to see it.
    problems:
      - id: quotient-with-a-gap
        title: Dividing with a missing power
        skill: 3
        variants:
          - {r: 2, k: 3}
          - {r: 3, k: 2}
          - {r: 4, k: 5}
        let:
          c: k - r^2
        prompt: |
          What is the quotient when $@{poly([1, 0, c, -r * k])}$ is divided by $x - @{r}$?
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[1, r, k]'}
          wrong:
            - value: '[1, -r, k]'
              why: That uses $-@{r}$ as the multiplier. Use the value that makes the divisor zero.
            - value: '[0, 1, r + c]'
              why: That skips the zero coefficient of $x^2$.
            - value: '[1, 0, c]'
              why: That divides by $x$ alone, and ignores the $-@{r}$.
        verify: sameFn(f(x) = (x - r) * (answer * [x^2, x, 1]), "x^3 + (k - r^2)*x - r*k")
        steps:
          - title: List a coefficient for every power
            text: |
              There is no $x^2$ term, so the list is @{[1, 0, c, -r * k]}. The multiplier is @{r}.
          - title: Multiply and add along the list
            text: |
              Bring down the 1, and carry each result forward.
              $$\begin{aligned} 0 + @{r}(1) &= @{r} \\ @{c} + @{r}(@{r}) &= @{k} \\ @{-r * k} + @{r}(@{k}) &= 0 \end{aligned}$$
          - title: Read the results as a polynomial
            text: |
              The last is the remainder. The others start one degree lower, giving $@{poly([1, r, k])}$.
        takeaway: Hold the place of a missing power with a zero before dividing.
      - id: remainder-by-value
        title: A remainder without dividing
        skill: 4
        variants:
          - {b: 3, c: 7, s: 2}
          - {b: 4, c: 1, s: 3}
          - {b: 6, c: 5, s: 2}
        prompt: |
          What is the remainder when $2x^3 + @{b}x^2 - @{c}$ is divided by $x + @{s}$?
        number:
          answer: -2 * s^3 + b * s^2 - c
          slips:
            - value: 2 * s^3 + b * s^2 - c
              why: That substitutes $+@{s}$, which gives the remainder for $x - @{s}$.
        verify: answer == ((2 * (-s) + b) * (-s) + 0) * (-s) - c
        steps:
          - title: Find the value that makes the divisor zero
            text: |
              It is $x = -@{s}$. There the divisor times the quotient vanishes, and only the remainder is left.
          - title: Work out the powers at that value
            text: |
              The cube is $(-@{s})^3 = @{-(s^3)}$, and the square is $(-@{s})^2 = @{s^2}$.
          - title: Evaluate the polynomial
            text: |
              This value is the remainder.
              $$2(@{-(s^3)}) + @{b}(@{s^2}) - @{c} = @{-2 * s^3 + b * s^2 - c}$$
        takeaway: The remainder on division by a linear factor is the polynomial's value at that factor's root.
      - id: factor-from-a-table
        title: A factor from a table of values
        skill: 4
        variants:
          - {r: 3, k: 6}
          - {r: 5, k: 10}
        prompt: |
          The table gives some values of a polynomial $P$. Which **must** be a factor of $P(x)$?

          | $x$ | $P(x)$ |
          |---|---|
          | @{-r} | 0 |
          | 0 | @{k} |
          | @{r} | 12 |
        choice:
          right: $x + @{r}$
          wrong:
            - text: $x - @{r}$
              why: Dividing by this leaves the remainder $P(@{r})$, which is 12.
            - text: $x - @{k}$
              why: The @{k} is an output. The table says nothing about $P(@{k})$.
            - text: $x$
              why: A factor needs an output of zero, not an input of zero. Dividing by $x$ leaves $P(0)$, which is @{k}.
        steps:
          - title: Say what a factor requires
            text: |
              It must leave no remainder, and each output in the table is a remainder.
          - title: Find the row with no remainder
            text: |
              The output is zero at $x = -@{r}$.
          - title: Write the factor that vanishes there
            text: |
              Subtracting the root gives $x - (-@{r})$, which is $x + @{r}$.
        takeaway: Each input whose output is zero gives a linear factor.
      - id: quadratic-divisor
        title: Dividing by a quadratic
        skill: 3
        variants:
          - {b: 4, c: 7, d: 5, k: 2}
          - {b: 2, c: 9, d: 1, k: 3}
          - {b: 3, c: 2, d: 20, k: 5}
        prompt: |
          What is the remainder when $@{poly([1, b, c, d])}$ is divided by $x^2 + @{k}$?
        choice:
          show: '$@{poly(it)}$'
          right: {value: '[0, c - k, d - b * k]'}
          wrong:
            - value: '[0, c + k, d + b * k]'
              why: That adds each product when it should be subtracted.
            - value: '[b, c - k, d]'
              why: That stops early. This still has the divisor's degree.
            - value: '[0, c, d]'
              why: That divides by $x^2$ and forgets the divisor's constant.
        verify: z = sqrt(-k); near(answer * [z^2, z, 1], z^3 + b * z^2 + c * z + d) and answer[1] == 0
        steps:
          - title: Cancel the leading term
            text: |
              The divisor goes into $x^3$ a total of $x$ times. Subtracting $x^3 + @{k}x$ leaves
              $$@{poly([b, c - k, d])}$$
          - title: Cancel the new leading term
            text: |
              Now it goes in @{b} times. Subtracting $@{b}x^2 + @{b * k}$ leaves
              $$@{poly([c - k, d - b * k])}$$
          - title: Decide whether to stop
            text: |
              That has degree 1, lower than the divisor's. So it is the remainder, and the quotient is $x + @{b}$.
        takeaway: Long division ends when what is left has a lower degree than the divisor.
      - id: force-a-factor
        title: A coefficient that forces a factor
        skill: 4
        kind: chain
        variants:
          - {r: 2, c: 5, d: 14}
          - {r: 3, c: 7, d: 12}
          - {r: 2, c: 3, d: 18}
        let:
          rest: r^3 - c * r + d
        prompt: |
          For what $k$ is $x - @{r}$ a factor of $x^3 + kx^2 - @{c}x + @{d}$?
        number:
          answer: -rest / r^2
          slips:
            - value: -rest / r
              why: That multiplies $k$ by @{r}, but its term has $x^2$.
        verify: ((r + answer) * r - c) * r + d == 0
        steps:
          - title: Turn the factor into a condition on a value
            text: |
              The polynomial must equal zero at $x = @{r}$.
          - title: Substitute, keeping the unknown coefficient
            text: |
              That leaves a linear equation.
              $$@{r^3} + @{r^2}k - @{c * r} + @{d} = 0$$
          - title: Solve for the coefficient
            text: |
              The known terms add up to @{rest}.
              $$k = \frac{-@{rest}}{@{r^2}} = @{-rest / r^2}$$
        takeaway: A known factor gives one equation for an unknown coefficient.
  - id: finding-all-roots
    title: Finding All the Roots
    cards:
      - title: A short list of suspects
        text: |
          If a polynomial has integer coefficients, any rational root in lowest terms is a factor of the **constant term** over a factor of the **leading coefficient**, with either sign.

          For $7x^3 + x - 2$, the tops are 1 and 2 and the bottoms are 1 and 7. These are only candidates, and each must be tested.
      - title: One root unlocks the rest
        text: |
          Once you know a root $r$ of a cubic, divide by $x - r$. The quotient is a quadratic, which you can always solve.

          For example, $x^3 - 7x + 6$ is zero at 1. Dividing leaves $x^2 + x - 6$, whose roots $2$ and $-3$ complete the set of three.
    problems:
      - id: impossible-root
        title: Ruling out a root at a glance
        skill: 5
        variants:
          - {a: 2, p: 3, q: 5}
          - {a: 3, p: 2, q: 7}
          - {a: 5, p: 3, q: 2}
        prompt: |
          If $k$ and $m$ are integers, which number **cannot** be a root of $@{a}x^3 + kx^2 + mx + @{p * q}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: a / p}
          wrong:
            - value: p / a
              why: Its top divides @{p * q} and its bottom divides @{a}, so it is allowed.
            - value: -q
              why: Negative factors of the constant term are candidates too.
            - value: 1 / a
              why: The top, 1, divides every constant term.
        verify: countOf(f(k) = mod(round(-(a * answer^3 + k * answer^2 + p * q) / answer, 8), 1) == 0, -30, 30) == 0
        steps:
          - title: List the possible numerators
            text: |
              They are the factors of the constant term: 1, @{min(p, q)}, @{max(p, q)} and @{p * q}.
          - title: List the possible denominators
            text: |
              They are the factors of the leading coefficient: 1 and @{a}.
          - title: Find the number that breaks the pattern
            text: |
              The fraction $@{frac(a, p)}$ is built upside down, since @{a} does not divide @{p * q}.
        takeaway: The constant term controls a rational root's top, and the leading coefficient controls its bottom.
      - id: count-the-candidates
        title: Counting rational candidates
        skill: 5
        variants:
          - {a: 3, c: 10}
          - {a: 2, c: 6}
          - {a: 2, c: 8}
        let:
          tops: filter(1:c, f(x) = mod(c, x) == 0)
          fresh: filter(tops, f(x) = mod(x, a) != 0)
        prompt: |
          How many **different** numbers does the rational root theorem list as candidates for $@{a}x^3 - 5x + @{c}$?
        number:
          answer: 2 * (count(tops) + count(fresh))
          slips:
            - value: count(tops) + count(fresh)
              why: That counts the positive candidates only.
        verify: answer == countOf(f(n) = n != 0 and mod(c, abs(n) / gcd(n, a)) == 0, -a * c, a * c)
        steps:
          - title: List the integer candidates
            text: |
              With a denominator of 1, the positive ones are the factors of @{c}: @{tops}.
          - title: Add only the fractions that are new
            text: |
              Over a denominator of @{a}, a top that is a multiple of @{a} would repeat an integer already listed. That leaves @{plural(count(fresh), "new fraction")}.
          - title: Allow both signs
            text: |
              Every candidate has a negative twin.
              $$2(@{count(tops)} + @{count(fresh)}) = @{2 * (count(tops) + count(fresh))}$$
        takeaway: Reduce the candidates to remove repeats, and include both signs.
      - id: greatest-of-three-roots
        title: The other roots of a cubic
        skill: 6
        kind: chain
        variants:
          - {r: 1, s: 4, t: -2}
          - {r: 2, s: 5, t: -3}
          - {r: -1, s: 3, t: -6}
        let:
          b: -(r + s + t)
          c: r * s + s * t + r * t
        prompt: |
          One root of $@{poly([1, b, c, -r * s * t])}$ is @{r}. What is its greatest root?
        number:
          answer: (s + t + abs(s - t)) / 2
          slips:
            - value: -t
              why: The factor $@{factor(t)}$ gives the root @{t}, with the opposite sign.
        verify: answer == max(filter(-10:10, f(x) = x^3 - (r + s + t) * x^2 + (r * s + s * t + r * t) * x == r * s * t))
        steps:
          - title: Divide out the known factor
            text: |
              Synthetic division with @{r} brings down 1 and continues
              $$\begin{aligned} @{b} + (@{r})(1) &= @{-s - t} \\ @{c} + (@{r})(@{-s - t}) &= @{s * t} \end{aligned}$$
              with no remainder.
          - title: Factor the quadratic that is left
            text: |
              The other two roots belong to it.
              $$@{poly([1, -s - t, s * t])} = @{factor(s)}@{factor(t)}$$
          - title: Compare all three roots
            text: |
              They are @{t}, @{r} and @{s}, so the greatest is @{s}.
        takeaway: Dividing by a known factor lowers the degree by one.
      - id: irrational-pair
        title: Roots that do not factor
        skill: 6
        kind: chain
        variants:
          - {r: 2, h: 1, n: 3}
          - {r: -1, h: 3, n: 2}
          - {r: 3, h: -2, n: 5}
        let:
          k: h^2 - n
        prompt: |
          One root of $@{poly([1, -2 * h - r, k + 2 * h * r, -r * k])}$ is @{r}. What are the other two?
        choice:
          show: '$@{it[1]} \pm @{surd(it[2])}$'
          right: {value: '[h, n]'}
          wrong:
            - value: '[-h, n]'
              why: That uses $b$ in place of $-b$ in the quadratic formula.
            - value: '[h, 4 * n]'
              why: That divides only the first term by 2, and not the root.
            - value: '[2 * h, 4 * n]'
              why: That leaves out the division by 2 altogether.
        verify: z = answer[1] + sqrt(answer[2]); near((z - r) * (z^2 - 2 * h * z + h^2), (z - r) * n)
        steps:
          - title: Remove the known root
            text: |
              Synthetic division with @{r} gives the coefficients @{[1, -2 * h, k]} and no remainder. So the others solve
              $$@{poly([1, -2 * h, k])} = 0$$
          - title: Check whether that factors
            text: |
              Its discriminant is $@{4 * h^2} - 4(@{k}) = @{4 * n}$. That is not a perfect square, so the formula is needed.
          - title: Apply the formula and simplify
            text: |
              Both terms on top divide by 2.
              $$\frac{@{2 * h} \pm 2\sqrt{@{n}}}{2} = @{h} \pm \sqrt{@{n}}$$
        takeaway: If the remaining quadratic does not factor, the quadratic formula finishes the job.
      - id: one-positive-root
        title: Sizing a box from its volume
        skill: 5
        kind: chain
        variants:
          - {d: 2, V: 45}
          - {d: 3, V: 112}
          - {d: 4, V: 225}
        let:
          s: filter(1:10, f(x) = x^2 * (x + d) == V)[1]
        prompt: |
          A box has a square base, and its height is @{d} ft more than the side of the base. Its volume is @{V} ft³. What is its **height**?
        number:
          answer: s + d
          unit: ft
          slips:
            - value: s
              why: That is the side of the base.
        verify: answer * (answer - d)^2 == V
        steps:
          - title: Write the volume as a polynomial equation
            text: |
              With side $x$, we need $x^2(x + @{d}) = @{V}$.
              $$x^3 + @{d}x^2 - @{V} = 0$$
          - title: Test the sensible candidates
            text: |
              A rational root must be a factor of @{V}, and a length is positive. Trying the small ones finds
              $$@{s}^3 + @{d}(@{s})^2 = @{V}$$
          - title: Make sure that it is the only answer
            text: |
              The volume keeps growing with $x$, so no other side works. The height is $@{s} + @{d} = @{s + d}$ ft.
        takeaway: The setting of a problem can rule out most rational candidates before you test them.
