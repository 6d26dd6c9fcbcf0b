skills:
  - Simplify cube roots and higher roots with variables
  - Evaluate rational exponents
  - Add and multiply radicals
  - Rationalize denominators
  - Solve radical equations and discard false solutions
  - Solve for an unknown under a rational exponent
lessons:
  - id: roots-as-powers
    title: Roots as Powers
    cards:
      - title: Take out complete groups
        text: |
          A cube root releases one factor for each group of three equal factors, a fourth root for each group of four, and so on. Whatever is left over stays inside.
          $$\sqrt[3]{40x^4} = 2x\sqrt[3]{5x}$$
          An odd root keeps a negative sign. An even root is never negative, so $\sqrt{x^2} = |x|$.
      - title: A fraction in the exponent
        text: |
          The bottom of a rational exponent names a root, and the top names a power. Take the root first to keep the numbers small.
          $$25^{3/2} = 5^3 = 125$$
          A negative exponent means a reciprocal. The usual laws still hold: add exponents to multiply powers of one base, and multiply them for a power of a power.
    problems:
      - id: cube-root-of-a-monomial
        title: Simplifying a cube root
        skill: 1
        variants:
          - {a: 3, k: 2, n: 2}
          - {a: 2, k: 3, n: 4}
          - {a: 4, k: 2, n: 3}
        prompt: |
          Simplify $\sqrt[3]{@{a^3 * k}x^@{3 * n + 2}}$.
        choice:
          show: '$@{it[1]}x^@{it[2]}\sqrt[3]{@{it[3]}x^2}$'
          right: {value: '[a, n, k]'}
          wrong:
            - value: '[a^3, n, k]'
              why: The @{a^3} comes out as its cube root.
            - value: '[a, 3 * n, k]'
              why: Each three factors of $x$ release only one.
            - value: '[k, n, a]'
              why: That releases the leftover @{k}, and keeps the factor that had a full group.
        verify: sameFn(f(x) = (answer[1] * x^answer[2])^3 * answer[3] * x^2, "a^3*k*x^(3*n + 2)")
        steps:
          - title: Find the perfect cube in the number
            text: |
              We can write $@{a^3 * k} = @{a}^3 \times @{k}$.
          - title: Split the variable's factors into threes
            text: |
              There are @{3 * n + 2} of them, which make @{n} full groups with 2 left over.
          - title: Release one factor from each group
            text: |
              The leftovers stay under the root, giving $@{a}x^@{n}\sqrt[3]{@{k}x^2}$.
        takeaway: Divide an exponent by the index; the quotient comes out, and the remainder stays in.
      - id: powers-of-sixty-four
        title: Four powers of one base
        skill: 2
        prompt: |
          Match each power to its value.
        match:
          - left: $64^{1/2}$
            right: $8$
            why: A half asks for the square root.
          - left: $64^{1/3}$
            right: $4$
            why: A third asks for the cube root.
          - left: $64^{2/3}$
            right: $16$
            why: This is the cube root, squared.
          - left: $64^{-1/3}$
            right: $\frac14$
            why: The minus sign takes the reciprocal of the cube root.
        steps:
          - title: Take the root that each denominator names
            text: |
              We need $\sqrt{64} = 8$ and $\sqrt[3]{64} = 4$.
          - title: Apply the numerator
            text: |
              Only one has a numerator of 2, and it gives $4^2 = 16$.
          - title: Handle the negative exponent
            text: |
              It makes a reciprocal, not a negative number: $4^{-1} = \tfrac14$.
        takeaway: In a rational exponent, the bottom is the root, the top is the power, and a minus sign flips the result.
      - id: negative-fractional-power
        title: A negative power of a fraction
        skill: 2
        variants:
          - {p: 2, q: 3, m: 2, n: 3}
          - {p: 2, q: 5, m: 3, n: 2}
          - {p: 2, q: 3, m: 3, n: 4}
        prompt: |
          Evaluate this power. You can type a fraction.
          $$\left(\frac{@{p^n}}{@{q^n}}\right)^{-@{m}/@{n}}$$
        number:
          answer: (q / p)^m
          slips:
            - value: (p / q)^m
              why: That leaves out the reciprocal that the minus sign asks for.
            - value: -((p / q)^m)
              why: A negative exponent flips the base. It does not change the sign.
        verify: near(log(answer), -m / n * log(p^n / q^n))
        steps:
          - title: Deal with the minus sign
            text: |
              Turn the base over, to $\tfrac{@{q^n}}{@{p^n}}$, and the exponent becomes positive.
          - title: Take the root of the top and bottom
            text: |
              Since $@{q}^@{n} = @{q^n}$ and $@{p}^@{n} = @{p^n}$, the root is $\tfrac{@{q}}{@{p}}$.
          - title: Raise it to the power
            text: |
              The exponent's numerator is @{m}.
              $$\left(\frac{@{q}}{@{p}}\right)^@{m} = \frac{@{q^m}}{@{p^m}}$$
        takeaway: Flip, take the root, and then raise to the power.
      - id: roots-of-a-negative
        title: Even and odd roots of powers
        skill: 1
        kind: chain
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 2}
          - {a: 2, b: 4}
        prompt: |
          If $x$ is **negative**, what does this equal?
          $$\sqrt[4]{@{a^4}x^4} + \sqrt[3]{@{b^3}x^3}$$
        choice:
          show: '$@{coef(it, "x")}$'
          right: {value: b - a}
          wrong:
            - value: a + b
              why: That makes the fourth root $@{a}x$, which is negative here.
            - value: -a - b
              why: That takes an absolute value for the cube root too, but odd roots keep the sign.
            - value: a - b
              why: That changes the sign of the odd root in place of the even one.
        verify: near(answer * (-2), (16 * a^4)^0.25 + cbrt(-8 * b^3))
        steps:
          - title: Simplify the even root
            text: |
              It cannot be negative, so it is $@{a}|x|$. For a negative $x$, that is $-@{a}x$.
          - title: Simplify the odd root
            text: |
              A cube root has the sign of what is under it, so this one is just $@{b}x$.
          - title: Combine the like terms
            text: |
              They partly cancel.
              $$-@{a}x + @{b}x = @{coef(b - a, "x")}$$
        takeaway: An even root of the matching power gives an absolute value.
      - id: one-exponent
        title: Different roots as one power
        skill: 2
        kind: chain
        variants:
          - {m: 3, n: 4}
          - {m: 4, n: 5}
          - {m: 7, n: 4}
        prompt: |
          For positive $x$, this equals $x^k$. Find $k$.
          $$\frac{x\,\sqrt[@{n}]{x^@{m}}}{\sqrt{x}}$$
        number:
          answer: 1 + m / n - 1 / 2
          slips:
            - value: m / n - 1 / 2
              why: The plain $x$ has an exponent of 1, and it must be counted.
            - value: 1 / 2 + n / m
              why: The index of a root goes on the bottom of the exponent.
        verify: near(7^answer, 7 * nthRoot(7^m, n) / sqrt(7))
        steps:
          - title: Write every factor as a power
            text: |
              Roots with different indexes cannot be combined directly. The top is $x^1 x^{@{m}/@{n}}$, and the bottom is $x^{1/2}$.
          - title: Combine the factors on top
            text: |
              Multiplying adds their exponents: $1 + \tfrac{@{m}}{@{n}} = @{frac(m + n, n)}$.
          - title: Divide by the bottom
            text: |
              That subtracts its exponent.
              $$k = @{frac(m + n, n)} - \frac12 = @{frac(2 * m + n, 2 * n)}$$
        takeaway: Rational exponents let you combine roots of different indexes.
  - id: radical-arithmetic
    title: Arithmetic with Radicals
    cards:
      - title: Like radicals combine
        text: |
          Square roots of positive numbers multiply freely, so $\sqrt{28} = \sqrt{4}\sqrt{7} = 2\sqrt{7}$. They do not add that way.

          To add, simplify each root first, and then collect those with the same number inside, just as you collect like terms.
          $$\sqrt{28} + \sqrt{7} = 3\sqrt{7}$$
          Expand products of sums term by term.
      - title: Clear the root from the bottom
        text: |
          To **rationalize** a denominator, multiply the top and bottom by something that removes its root. For a lone root, use that root.

          For a sum or difference, use the **conjugate**, which has the opposite middle sign. The product is a difference of squares, with no root left.
          $$(\sqrt{11} + 3)(\sqrt{11} - 3) = 11 - 9 = 2$$
    problems:
      - id: add-unlike-looking-roots
        title: Adding two square roots
        skill: 3
        variants:
          - {a: 5, b: 3, n: 2}
          - {a: 2, b: 4, n: 3}
          - {a: 3, b: 2, n: 5}
        prompt: |
          If $\sqrt{@{a^2 * n}} + \sqrt{@{b^2 * n}} = \sqrt{N}$, what is $N$?
        number:
          answer: (a + b)^2 * n
          slips:
            - value: (a^2 + b^2) * n
              why: That adds the numbers under the roots, and roots do not add that way.
            - value: (a + b) * n
              why: The @{a + b} has to be squared to go under the root.
        verify: near(sqrt(answer), sqrt(a^2 * n) + sqrt(b^2 * n))
        steps:
          - title: Take the square factor out of each root
            text: |
              They become $@{a}\sqrt{@{n}}$ and $@{b}\sqrt{@{n}}$.
          - title: Collect the like radicals
            text: |
              Only the coefficients add, giving $@{a + b}\sqrt{@{n}}$.
          - title: Square to get the number under a single root
            text: |
              Both factors are squared.
              $$N = @{a + b}^2 \times @{n} = @{(a + b)^2 * n}$$
        takeaway: Simplify radicals until they match, and then add their coefficients.
      - id: lone-root-below
        title: Clearing a single root
        skill: 4
        prompt: |
          Match each fraction to its simplified form.
        match:
          - left: $\frac{6}{\sqrt{2}}$
            right: $3\sqrt{2}$
            why: It becomes $6\sqrt{2}$ over 2.
          - left: $\frac{6}{\sqrt{3}}$
            right: $2\sqrt{3}$
            why: It becomes $6\sqrt{3}$ over 3.
          - left: $\frac{6}{\sqrt{12}}$
            right: $\sqrt{3}$
            why: The bottom is $2\sqrt{3}$, so this is 3 over $\sqrt{3}$.
          - left: $\frac{6}{\sqrt{18}}$
            right: $\sqrt{2}$
            why: The bottom is $3\sqrt{2}$, so this is 2 over $\sqrt{2}$.
        steps:
          - title: Simplify any root that has a square factor
            text: |
              Then cancel with the 6.
              $$\frac{6}{\sqrt{12}} = \frac{3}{\sqrt{3}}, \quad \frac{6}{\sqrt{18}} = \frac{2}{\sqrt{2}}$$
          - title: Multiply top and bottom by the remaining root
            text: |
              A root times itself is the number inside, so every denominator becomes 2 or 3.
          - title: Cancel the whole numbers
            text: |
              The root stays on top.
              $$\frac{6\sqrt{2}}{2} = 3\sqrt{2}, \quad \frac{6\sqrt{3}}{3} = 2\sqrt{3}$$
              $$\frac{3\sqrt{3}}{3} = \sqrt{3}, \quad \frac{2\sqrt{2}}{2} = \sqrt{2}$$
        takeaway: Multiplying by a root over itself moves it out of the denominator without changing the value.
      - id: square-a-difference
        title: Squaring an expression with a root
        skill: 3
        variants:
          - {a: 3, k: 2, n: 5}
          - {a: 4, k: 3, n: 2}
          - {a: 5, k: 2, n: 3}
        prompt: |
          Expand $(@{a} - @{k}\sqrt{@{n}})^2$.
        choice:
          show: '$@{it[1]} - @{it[2]}\sqrt{@{n}}$'
          right: {value: '[a^2 + k^2 * n, 2 * a * k]'}
          wrong:
            - value: '[a^2 + k * n, 2 * a * k]'
              why: That squares the root but not its coefficient.
            - value: '[a^2 + k^2 * n, a * k]'
              why: That counts only one of the two cross products.
            - value: '[a^2 - k^2 * n, 2 * a * k]'
              why: The last product has two negative factors, so it is positive.
        verify: near(answer[1] - answer[2] * sqrt(n), (a - k * sqrt(n))^2)
        steps:
          - title: Square each term
            text: |
              The first gives @{a^2}. In the second, both factors are squared.
              $$(-@{k}\sqrt{@{n}})^2 = @{k^2} \times @{n} = @{k^2 * n}$$
          - title: Include both cross products
            text: |
              Each is $-@{a * k}\sqrt{@{n}}$, so together they are $-@{2 * a * k}\sqrt{@{n}}$.
          - title: Combine the rational parts
            text: |
              The root cannot merge with them, so the result is $@{a^2 + k^2 * n} - @{2 * a * k}\sqrt{@{n}}$.
        takeaway: Squaring a sum that holds a root leaves the root in the middle term.
      - id: rationalize-with-a-conjugate
        title: A denominator with two terms
        skill: 4
        kind: chain
        variants:
          - {k: 2, n: 7, b: 2}
          - {k: 3, n: 6, b: 2}
          - {k: 5, n: 13, b: 3}
        let:
          D: n - b^2
        prompt: |
          Which is equal to $\dfrac{@{k * D}}{\sqrt{@{n}} - @{b}}$?
        choice:
          show: '$@{it[1]}\sqrt{@{n}} @{signed(it[2])}$'
          right: {value: '[k, k * b]'}
          wrong:
            - value: '[k, -k * b]'
              why: The top must be multiplied by the conjugate too, with its plus sign.
            - value: '[k, b]'
              why: The factor @{k} multiplies both terms of the conjugate.
            - value: '[k * D, k * D * b]'
              why: That forgets to divide by the new denominator, @{D}.
        verify: near((answer[1] * sqrt(n) + answer[2]) * (sqrt(n) - b), k * (n - b^2))
        steps:
          - title: Choose a multiplier that removes the root
            text: |
              The conjugate $\sqrt{@{n}} + @{b}$ turns the bottom into $@{n} - @{b^2} = @{D}$.
          - title: Multiply the top by the same thing
            text: |
              Leave it factored, ready to cancel.
              $$\frac{@{k * D}(\sqrt{@{n}} + @{b})}{@{D}}$$
          - title: Cancel and expand
            text: |
              A factor of @{k} is left, so the result is $@{k}\sqrt{@{n}} + @{k * b}$.
        takeaway: A conjugate turns a two-term denominator into a difference of squares.
      - id: sum-of-reciprocals
        title: Two fractions with conjugate bottoms
        skill: 4
        kind: chain
        variants:
          - {a: 3, n: 7}
          - {a: 4, n: 11}
          - {a: 5, n: 21}
        prompt: |
          Find the exact value.
          $$\frac{1}{@{a} + \sqrt{@{n}}} + \frac{1}{@{a} - \sqrt{@{n}}}$$
        number:
          answer: 2 * a / (a^2 - n)
          slips:
            - value: 2 * a / (a^2 + n)
              why: The product of these conjugates is a difference of squares, not a sum.
            - value: 1 / a
              why: That adds the tops and the bottoms separately.
        verify: near(answer, 1 / (a + sqrt(n)) + 1 / (a - sqrt(n)))
        steps:
          - title: Find a common denominator
            text: |
              The bottoms are conjugates, so their product is rational: $@{a^2} - @{n} = @{a^2 - n}$.
          - title: Add the new numerators
            text: |
              Each top is multiplied by the other bottom, and the roots cancel.
              $$(@{a} - \sqrt{@{n}}) + (@{a} + \sqrt{@{n}}) = @{2 * a}$$
          - title: Divide
            text: |
              The sum is $@{2 * a}/@{a^2 - n} = @{2 * a / (a^2 - n)}$.
        takeaway: Conjugates have a rational product and a rational sum when their shared term is rational.
  - id: radical-equations
    title: Radical Equations
    cards:
      - title: Isolate, raise, check
        text: |
          Get the root alone on one side, and then raise both sides to the matching power.

          Squaring hides signs, so it can create an **extraneous** solution that fails the original equation. Squaring $\sqrt{x} = -8$ gives $x = 64$, yet $\sqrt{64}$ is $+8$. Always test your candidates after squaring.
      - title: Undo a rational exponent
        text: |
          Read $x^{2/3}$ as a cube root that is then squared, and undo those in reverse order.

          Undoing an **even** power allows two signs. If $x^{2/3} = 100$, the cube root is $\pm 10$, so $x = \pm 1000$. Undoing an odd power gives only one value. Isolate the power before you begin.
    problems:
      - id: isolate-the-root
        title: An equation with one square root
        skill: 5
        variants:
          - {a: 2, b: 5, c: 4, d: 9}
          - {a: 3, b: 1, c: 2, d: 6}
          - {a: 4, b: 13, c: 3, d: 10}
        let:
          s: d - c
        prompt: |
          Solve $\sqrt{@{a}x + @{b}} + @{c} = @{d}$.
        number:
          answer: (s^2 - b) / a
          slips:
            - value: (d^2 - c^2 - b) / a
              why: That squares each term separately. The root must be alone before you square.
        verify: near(sqrt(a * answer + b) + c, d)
        steps:
          - title: Get the root alone
            text: |
              Subtracting @{c} leaves $\sqrt{@{a}x + @{b}} = @{s}$.
          - title: Square and solve
            text: |
              Now $@{a}x + @{b} = @{s^2}$, so
              $$x = \frac{@{s^2} - @{b}}{@{a}} = @{(s^2 - b) / a}$$
          - title: Test the result
            text: |
              The left side is $\sqrt{@{s^2}} + @{c} = @{d}$, so it holds.
        takeaway: Isolate a root before squaring both sides.
      - id: three-halves-power
        title: An unknown under a fractional power
        skill: 6
        variants:
          - {k: 2, r: 3}
          - {k: 5, r: 2}
          - {k: 3, r: 4}
        prompt: |
          Solve $@{k}x^{3/2} = @{k * r^3}$.
        number:
          answer: r^2
          slips:
            - value: 2 * r^3 / 3
              why: That divides by the exponent as though it were a coefficient.
            - value: r
              why: That is $\sqrt{x}$, which still has to be squared.
        verify: near(answer^1.5, r^3)
        steps:
          - title: Isolate the power
            text: |
              The exponent does not apply to the @{k}, so divide it out: $x^{3/2} = @{r^3}$.
          - title: Undo the cube
            text: |
              The left side is $(\sqrt{x})^3$, so $\sqrt{x} = \sqrt[3]{@{r^3}} = @{r}$.
          - title: Undo the square root
            text: |
              Squaring gives $x = @{r}^2 = @{r^2}$. Together, the two moves raise each side to the power $\tfrac23$.
        takeaway: The reciprocal exponent undoes a rational power of a positive number.
      - id: two-sided-power
        title: All solutions under a two-thirds power
        skill: 6
        kind: chain
        variants:
          - {h: 1, r: 2}
          - {h: 5, r: 3}
          - {h: 4, r: 4}
        prompt: |
          Find the **least** real solution of $(x - @{h})^{2/3} = @{r^2}$. Read the power as the square of a real cube root.
        number:
          answer: h - r^3
          slips:
            - value: h + r^3
              why: That is a solution, but the cube root may also be negative, which gives a smaller one.
        verify: answer == min(filter(-100:100, f(x) = (x - h)^2 == r^6))
        steps:
          - title: Undo the square with both signs
            text: |
              A cube root can be negative, so both are possible.
              $$\sqrt[3]{x - @{h}} = \pm @{r}$$
          - title: Cube each case
            text: |
              Cubing keeps the sign, so $x - @{h} = \pm @{r^3}$.
          - title: Solve and compare
            text: |
              The solutions are @{h + r^3} and $@{h} - @{r^3} = @{h - r^3}$, and the second is the least.
        takeaway: An even numerator in the exponent can hide a second solution.
      - id: false-solution
        title: A root equal to a linear expression
        skill: 5
        kind: chain
        variants:
          - {c: 3, t: 4}
          - {c: 4, t: 6}
          - {c: 2, t: 5}
        let:
          b: t^2 - t - c
          good: c + t
          bad: c + 1 - t
        prompt: |
          What is the solution set of this equation?
          $$\sqrt{x + @{b}} = x - @{c}$$
        choice:
          show: '$\{@{it}\}$'
          right: {value: '[good]'}
          wrong:
            - value: '[bad, good]'
              why: At @{bad} the right side is negative, so it cannot equal a square root.
            - value: '[bad]'
              why: That keeps the candidate that squaring created, and drops the true one.
            - value: '[t]'
              why: That is the value of each side at the solution, not the value of $x$.
        verify: s = filter(-5:20, f(x) = sqrt(x + t^2 - t - c) == x - c); count(answer) == count(s) and answer[1] == s[1]
        steps:
          - title: Square both sides
            text: |
              The right side becomes $@{poly([1, -2 * c, c^2])}$. Collecting terms gives
              $$@{poly([1, -2 * c - 1, c^2 - b])} = 0$$
          - title: Find the candidates
            text: |
              This factors as $@{factor(good)}@{factor(bad)} = 0$, so they are @{good} and @{bad}.
          - title: Test each in the original
            text: |
              At @{good}, both sides are @{t}. At @{bad}, the left side is @{t - 1} and the right is @{1 - t}, so that one fails.
        takeaway: Reject any candidate that would make a square root equal a negative number.
      - id: two-roots-in-order
        title: An equation with two roots in it
        skill: 5
        prompt: |
          Order the lines that solve $\sqrt{x + 16} - \sqrt{x} = 2$.
        order:
          - text: $\sqrt{x + 16} = 2 + \sqrt{x}$
            why: One root is isolated before any squaring.
          - text: $x + 16 = 4 + 4\sqrt{x} + x$
            why: This squares both sides of the isolated form.
          - text: $3 = \sqrt{x}$
            why: The $x$ terms from the squaring cancel, and the last root can be isolated.
          - text: $x = 9$
            why: A second squaring removes the remaining root.
        steps:
          - title: Remove one root at a time
            text: |
              Move $\sqrt{x}$ to the right and square. The cross term $4\sqrt{x}$ still has a root.
          - title: Isolate the root that remains
            text: |
              Subtracting $x + 4$ leaves $12 = 4\sqrt{x}$, so $\sqrt{x} = 3$.
          - title: Square again and check
            text: |
              We get $x = 9$, and $\sqrt{25} - \sqrt{9} = 2$ confirms it.
        takeaway: Two square roots and a constant usually take two rounds of isolating and squaring.
