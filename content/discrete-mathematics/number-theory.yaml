skills:
  - Add and multiply with remainders
  - Convert between bases
  - Run the Euclidean algorithm
  - Solve a linear congruence
  - Combine congruences with different moduli
  - Shrink powers with Fermat's little theorem
lessons:
  - id: remainders-and-bases
    title: Remainders and Bases
    cards:
      - title: Reduce as you go
        text: |
          The value $a \bmod m$ is the remainder from 0 to $m - 1$ that is left when $a$ is divided by $m$. Numbers with the same remainder are **congruent**, written $a \equiv b \pmod{m}$.

          In a sum or product, you may replace any number by a congruent one. The last digit of $73 \times 48$ is the last digit of $3 \times 8$.
      - title: Digits are remainders
        text: |
          In base $b$, the places are worth 1, $b$, $b^2$ and so on, from the right. So the base 3 numeral 201 stands for $2 \times 9 + 1 = 19$.

          To go the other way, divide by the base again and again. The remainders are the digits, and they come out from right to left.
    problems:
      - id: combine-remainders
        title: The remainder of an expression
        skill: 1
        variants:
          - {m: 7, r: 3, s: 5, k: 4}
          - {m: 11, r: 4, s: 9, k: 5}
          - {m: 9, r: 2, s: 7, k: 3}
        let:
          t: r^2 - k * s
          z: mod(t, m)
        prompt: |
          Given that $a \bmod @{m} = @{r}$ and $b \bmod @{m} = @{s}$, find $(a^2 - @{k}b) \bmod @{m}$, as a number from 0 to @{m - 1}.
        number:
          answer: z
          slips:
            - value: mod(-t, m)
              why: That drops the minus sign. Add multiples of @{m} to a negative result instead.
        verify: answer == mod((r + 40 * m)^2 - k * (s + 3 * m), m)
        steps:
          - title: Replace each unknown by its remainder
            text: |
              Multiples of @{m} in $a$ and $b$ only add multiples of @{m} to the result.
          - title: Calculate with the small numbers
            text: |
              That gives $@{r}^2 - @{k} \times @{s} = @{t}$.
          - title: Move into the required range
            text: |
              Add @{z - t}, a multiple of @{m}, to reach @{z}.
        takeaway: The remainders of the inputs fix the remainder of any sum or product.
      - id: check-digit
        title: A smudged digit
        skill: 1
        kind: chain
        variants:
          - {a: 4, b: 8, c: 2}
          - {a: 9, b: 1, c: 5}
          - {a: 6, b: 8, c: 3}
        let:
          t: 3 * a + b + 3 * c
          z: mod(-t, 10)
        prompt: |
          A four-digit code $wxyz$ is valid when $3w + x + 3y + z \equiv 0 \pmod{10}$. A valid code begins @{a}@{b}@{c}, but its last digit is smudged. What is that digit?
        number:
          answer: z
          slips:
            - value: mod(-(a + b + c), 10)
              why: That ignores the weights of 3.
        verify: answer >= 0 and answer < 10 and mod(3 * (a + c) + b + answer, 10) == 0
        steps:
          - title: Add up the weighted digits that you can see
            text: |
              They give $3 \times @{a} + @{b} + 3 \times @{c} = @{t}$.
          - title: Find the target
            text: |
              The last digit adds from 0 to 9, so the only multiple of 10 in reach is @{t + z}.
          - title: Make up the difference
            text: |
              The digit is $@{t + z} - @{t} = @{z}$.
        takeaway: A check digit is whatever brings a weighted sum to a multiple of the modulus.
      - id: decimal-to-base
        title: Writing a number in another base
        skill: 2
        variants:
          - {n: 89, b: 5}
          - {n: 229, b: 7}
          - {n: 174, b: 8}
        let:
          q: floor(n / b)
          top: floor(q / b)
        prompt: |
          Write @{n} in base @{b}. Enter just the digits.
        number:
          answer: 100 * top + 10 * mod(q, b) + mod(n, b)
          slips:
            - value: top + 10 * mod(q, b) + 100 * mod(n, b)
              why: The first remainder is the units digit, so it goes on the right.
        verify: floor(answer / 100) * b^2 + mod(floor(answer / 10), 10) * b + mod(answer, 10) == n
        steps:
          - title: Divide by the base to get the units digit
            text: |
              It is the remainder in $@{n} = @{q} \times @{b} + @{mod(n, b)}$.
          - title: Repeat with the quotient
            text: |
              Next, $@{q} = @{top} \times @{b} + @{mod(q, b)}$. The new quotient is below @{b}, so it is the leading digit.
          - title: Read the digits from last found to first
            text: |
              The numeral is @{top}@{mod(q, b)}@{mod(n, b)}.
        takeaway: Repeated division produces the digits from right to left.
      - id: order-numerals
        title: Numerals in four bases
        skill: 2
        prompt: |
          Order these from smallest to largest. In base 16, the digits A to F stand for 10 to 15.
        order:
          - text: 1101 in base 3
            why: It is $27 + 9 + 1 = 37$.
          - text: 101001 in base 2
            why: It is $32 + 8 + 1 = 41$.
          - text: 2B in base 16
            why: It is $32 + 11 = 43$.
          - text: 56 in base 8
            why: It is $40 + 6 = 46$.
        steps:
          - title: Write down the place values of each base
            text: |
              Length says little across bases. Four places in base 3 are worth 27, 9, 3 and 1, while two in base 16 are worth 16 and 1.
          - title: Convert each numeral to decimal
            text: |
              | Numeral | Base | Value |
              |---|---|---|
              | 1101 | 3 | 37 |
              | 101001 | 2 | 41 |
              | 2B | 16 | 43 |
              | 56 | 8 | 46 |
          - title: Compare the values
            text: |
              Since $37 < 41 < 43 < 46$, the table is already in order.
        takeaway: Numerals can be compared only after they are put in one base.
      - id: unknown-base
        title: Finding the base
        skill: 2
        kind: chain
        variants:
          - {p: 3, q: 2, b: 6}
          - {p: 4, q: 5, b: 9}
          - {p: 2, q: 4, b: 7}
        let:
          n: b^2 + p * b + q
        prompt: |
          In a certain base, the decimal number @{n} is written 1@{p}@{q}. What is the base?
        number:
          answer: b
          slips:
            - value: b + p
              why: That comes from the factor whose root is negative.
        run:
          python: print([k for k in range(6, 17) if int("1@{p}@{q}", k) == @{b^2 + p * b + q}][0])
        steps:
          - title: Expand the numeral with a letter for the base
            text: |
              The three places are worth $b^2$, $b$ and 1.
              $$b^2 + @{p}b + @{q} = @{n}$$
          - title: Solve the quadratic
            text: |
              Move everything to one side and factor.
              $$(b - @{b})(b + @{b + p}) = 0$$
          - title: Keep the root that can be a base
            text: |
              It must be positive and larger than each digit, so it is @{b}.
        takeaway: A numeral is a polynomial in its base.
  - id: euclid-and-inverses
    title: Euclid and Inverses
    cards:
      - title: Trade for a smaller pair
        text: |
          Any common divisor of $a$ and $b$ also divides $a \bmod b$. So the **Euclidean algorithm** replaces $(a, b)$ by $(b, a \bmod b)$ until the remainder is zero.

          The pair (30, 18) becomes (18, 12), then (12, 6), then (6, 0). The last nonzero remainder, 6, is the greatest common divisor.
      - title: Multiply instead of dividing
        text: |
          An **inverse** of $a$ modulo $m$ is a number whose product with $a$ leaves remainder 1. It exists exactly when $\gcd(a, m) = 1$, and running Euclid's divisions backward finds it.

          Modulo 5, the inverse of 2 is 3. So multiplying $2x \equiv 4$ by 3 gives $x \equiv 12$, which reduces to 2.

          In general, let $d = \gcd(a, m)$. Then $ax \equiv b$ has $d$ solutions modulo $m$ if $d$ divides $b$, and none otherwise.
    problems:
      - id: three-divisions
        title: A greatest common divisor
        skill: 3
        variants:
          - {a: 391, b: 161}
          - {a: 493, b: 153}
          - {a: 589, b: 247}
        let:
          r: mod(a, b)
          s: mod(b, r)
        prompt: |
          Use the Euclidean algorithm to find $\gcd(@{a}, @{b})$.
        number:
          answer: gcd(r, s)
          slips:
            - value: r
              why: That is only the first remainder, and it does not divide @{b}.
        run:
          python: print(max(d for d in range(1, @{b}) if @{a} % d == 0 and @{b} % d == 0))
        steps:
          - title: Divide the larger number by the smaller
            text: |
              Only the remainder is kept.
              $$@{a} = @{floor(a / b)} \times @{b} + @{r}$$
          - title: Divide the old divisor by the remainder
            text: |
              The common divisors stay the same.
              $$@{b} = @{floor(b / r)} \times @{r} + @{s}$$
          - title: Continue until a division is exact
            text: |
              From the pair (@{r}, @{s}), the last nonzero remainder is @{gcd(r, s)}. As a check, the numbers are @{a / gcd(r, s)} and @{b / gcd(r, s)} times this.
        takeaway: The last nonzero remainder is the greatest common divisor.
      - id: count-the-squares
        title: Cutting squares from a sheet
        skill: 3
        kind: chain
        variants:
          - {a: 96, b: 28}
          - {a: 80, b: 35}
          - {a: 145, b: 45}
        let:
          r: mod(a, b)
          s: mod(b, r)
          total: floor(a / b) + floor(b / r) + r / s
        prompt: |
          From a @{a} cm by @{b} cm sheet, you cut off the largest possible square, leaving a rectangle. You repeat this until the whole sheet has become squares. How many squares are there?
        number:
          answer: total
          slips:
            - value: 3
              why: That counts the different sizes of square.
        run:
          python: |
            a, b, n = @{a}, @{b}, 0
            while a and b:
                a, b, n = max(a, b) - min(a, b), min(a, b), n + 1
            print(n)
        steps:
          - title: Cut all the squares of the first size at once
            text: |
              That is a division with remainder.
              $$@{a} = @{floor(a / b)} \times @{b} + @{r}$$
          - title: Repeat on what is left
            text: |
              The sheet is now @{b} by @{r}, so this is the Euclidean algorithm.
              $$\begin{aligned} @{b} &= @{floor(b / r)} \times @{r} + @{s} \\ @{r} &= @{r / s} \times @{s} \end{aligned}$$
          - title: Add the quotients
            text: |
              Each counts the squares of one size: $@{floor(a / b)} + @{floor(b / r)} + @{r / s} = @{total}$.
        takeaway: The Euclidean algorithm is repeated subtraction, and its quotients count the subtractions.
      - id: find-an-inverse
        title: A modular inverse
        skill: 4
        kind: chain
        variants:
          - {a: 7, m: 31}
          - {a: 11, m: 38}
          - {a: 13, m: 69}
        let:
          q: floor(m / a)
          r: mod(m, a)
          t: floor(a / r)
        prompt: |
          Find the inverse of @{a} modulo @{m}, as a number from 1 to @{m - 1}.
        number:
          answer: 1 + t * q
          slips:
            - value: m - 1 - t * q
              why: Its product with @{a} is one less than a multiple of @{m}, not one more.
        verify: mod(a * answer, m) == 1
        steps:
          - title: Run the Euclidean algorithm down to 1
            text: |
              Keep the equations.
              $$\begin{aligned} @{m} &= @{q} \times @{a} + @{r} \\ @{a} &= @{t} \times @{r} + 1 \end{aligned}$$
          - title: Substitute backward
            text: |
              Solve the second for 1, and replace its @{r} using the first.
              $$\begin{aligned} 1 &= @{a} - @{t}(@{m} - @{q} \times @{a}) \\ &= @{1 + t * q} \times @{a} - @{t} \times @{m} \end{aligned}$$
          - title: Ignore the multiple of the modulus
            text: |
              So $@{1 + t * q} \times @{a}$ leaves remainder 1, and the inverse is @{1 + t * q}.
        takeaway: Write 1 as a combination of the number and the modulus, and read off the coefficient.
      - id: solve-a-congruence
        title: Undoing a cipher
        skill: 4
        variants:
          - {a: 5, b: 8, y: 12, v: 21}
          - {a: 7, b: 3, y: 9, v: 15}
          - {a: 9, b: 2, y: 19, v: 3}
        let:
          z: mod(v * (y - b), 26)
        prompt: |
          A cipher turns a number $x$ from 0 to 25 into $(@{a}x + @{b}) \bmod 26$. Which $x$ is turned into @{y}?
        number:
          answer: z
          slips:
            - value: mod(a * y + b, 26)
              why: That applies the cipher again, in place of undoing it.
        verify: mod(a * answer + b, 26) == y
        steps:
          - title: Undo the addition
            text: |
              Subtraction works as usual, so $@{a}x \equiv @{y - b} \pmod{26}$.
          - title: Find what cancels the multiplier
            text: |
              Look among 27, 53, 79, 105, … for a multiple of @{a}. Since $@{a} \times @{v} = @{a * v}$, the inverse is @{v}.
          - title: Multiply both sides by it
            text: |
              Then $x$ is congruent to $@{v} \times @{y - b} = @{v * (y - b)}$, which leaves remainder @{z}.
        takeaway: To divide in modular arithmetic, multiply by the inverse.
      - id: how-many-solutions
        title: Counting solutions of congruences
        skill: 4
        kind: chain
        prompt: |
          Match each congruence to its number of solutions among $0, 1, \dots, 11$.
        match:
          - left: $5x \equiv 6 \pmod{12}$
            right: One
            why: The coefficient has an inverse, since it shares no factor with 12.
          - left: $4x \equiv 6 \pmod{12}$
            right: None
            why: The left side leaves only the remainders 0, 4 and 8.
          - left: $9x \equiv 6 \pmod{12}$
            right: Three
            why: The solutions are 2, 6 and 10.
          - left: $10x \equiv 6 \pmod{12}$
            right: Two
            why: The solutions are 3 and 9.
        steps:
          - title: Find each coefficient's common factor with the modulus
            text: |
              For 5, 4, 9 and 10, the greatest common divisor $d$ with 12 is 1, 4, 3 and 2.
          - title: Check that it divides the right side
            text: |
              The left side always leaves a multiple of $d$. Since 4 does not divide 6, that congruence has no solution.
          - title: Count the repeats in the others
            text: |
              Dividing through by $d$ leaves one solution modulo $12/d$, which recurs $d$ times below 12.
        takeaway: A linear congruence has either no solution or as many as the gcd of its coefficient and modulus.
  - id: two-theorems
    title: Two Classic Theorems
    cards:
      - title: The Chinese remainder theorem
        text: |
          If two moduli share no factor above 1, every pair of remainders occurs exactly once modulo their product.

          To find a number that leaves 1 on division by 3 and 2 on division by 4, walk through 2, 6, 10 until one fits. That is 10, and the other solutions differ from it by multiples of 12.
      - title: Fermat's little theorem
        text: |
          If $p$ is prime and does not divide $a$, then
          $$a^{p-1} \equiv 1 \pmod{p}$$
          So the powers of $a$ repeat every $p - 1$ steps. Reduce the **base** modulo $p$, but reduce the **exponent** modulo $p - 1$. Modulo 5, for example, a ninth power behaves like a first power.
    problems:
      - id: two-remainders
        title: Two remainders at once
        skill: 5
        variants:
          - {m: 5, r: 2, n: 7, s: 3, k: 2}
          - {m: 4, r: 1, n: 9, s: 2, k: 3}
          - {m: 7, r: 4, n: 11, s: 2, k: 4}
        prompt: |
          What is the least positive $x$ with $x \equiv @{r} \pmod{@{m}}$ and $x \equiv @{s} \pmod{@{n}}$?
        number:
          answer: s + k * n
          slips:
            - value: s + k * n + m * n
              why: That fits both, but so does the number @{m * n} below it.
        run:
          python: print(min(x for x in range(1, 200) if x % @{m} == @{r} and x % @{n} == @{s}))
        steps:
          - title: List numbers that fit the larger modulus
            text: |
              Start at @{s} and keep adding @{n}: @{s + n * (0:k)}.
          - title: Test them against the other
            text: |
              On division by @{m}, they leave @{mod(s + n * (0:k), m)}.
          - title: Stop at the first match
            text: |
              It is @{s + k * n}. The moduli share no factor, so the next solution is @{m * n} later.
        takeaway: Step by the larger modulus to keep the search short.
      - id: always-short
        title: Rows that never come out even
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 5, c: 7, d: 1, N: 300}
          - {a: 4, b: 5, c: 9, d: 2, N: 400}
          - {a: 5, b: 7, c: 8, d: 3, N: 600}
        let:
          M: a * b * c
          k: ceil((N + d) / M)
        prompt: |
          A hall has more than @{N} chairs. In rows of @{a}, @{b} or @{c}, the number left over is @{a - d}, @{b - d} or @{c - d} respectively. What is the least possible number of chairs?
        number:
          answer: k * M - d
          slips:
            - value: M - d
              why: That has the right remainders, but is not above @{N}.
            - value: k * M + d
              why: Each last row is @{d} short, not @{d} over.
        run:
          python: print(min(x for x in range(@{N} + 1, 2000) if [x % @{a}, x % @{b}, x % @{c}] == [@{a - d}, @{b - d}, @{c - d}]))
        steps:
          - title: Compare each remainder with its row length
            text: |
              Each is @{d} short of a full row. So $x + @{d}$ is a multiple of all three lengths.
          - title: Combine the moduli
            text: |
              No two share a factor, so $x + @{d}$ is a multiple of $@{a} \times @{b} \times @{c} = @{M}$.
          - title: Take the first solution in range
            text: |
              It is $@{k} \times @{M} - @{d} = @{k * M - d}$.
        takeaway: Negative remainders can reveal one congruence behind several.
      - id: large-power
        title: A large power
        skill: 6
        variants:
          - {a: 3, n: 302, p: 7}
          - {a: 2, n: 505, p: 11}
          - {a: 5, n: 243, p: 13}
        let:
          r: mod(n, p - 1)
        prompt: |
          Find the remainder when $@{a}^@{n}$ is divided by @{p}.
        number:
          answer: mod(a^r, p)
          slips:
            - value: mod(a^mod(n, p), p)
              why: The exponent reduces modulo @{p - 1}, not @{p}.
        verify: answer == iterate(f(x) = mod(x * a, p), 1, n)
        steps:
          - title: Find a power that leaves remainder 1
            text: |
              The prime @{p} does not divide @{a}, so $@{a}^@{p - 1}$ does, by Fermat's little theorem.
          - title: Remove whole cycles from the exponent
            text: |
              Since $@{n} = @{floor(n / (p - 1))} \times @{p - 1} + @{r}$, only @{r} factors matter.
          - title: Work out the small power
            text: |
              We have $@{a}^@{r} = @{a^r}$, which leaves remainder @{mod(a^r, p)}.
        takeaway: Modulo a prime, exponents repeat with a period that divides one less than the prime.
      - id: sum-of-powers
        title: A sum of many powers
        skill: 6
        kind: chain
        variants:
          - {p: 7, N: 30}
          - {p: 11, N: 50}
          - {p: 5, N: 42}
        let:
          z: floor(N / p)
        prompt: |
          Find the remainder when this sum is divided by @{p}.
          $$1^@{p - 1} + 2^@{p - 1} + \dots + @{N}^@{p - 1}$$
        number:
          answer: mod(N - z, p)
          slips:
            - value: mod(N, p)
              why: Fermat's theorem does not apply to bases that are multiples of @{p}.
        run:
          python: print(sum(k ** (@{p} - 1) for k in range(1, @{N} + 1)) % @{p})
        steps:
          - title: Set aside the bases that the prime divides
            text: |
              There are @{z} multiples of @{p} up to @{N}, and their powers leave remainder 0.
          - title: Apply Fermat's theorem to the others
            text: |
              Each of the other @{N - z} terms leaves remainder 1.
          - title: Reduce the total
            text: |
              The sum is congruent to @{N - z}, which leaves @{mod(N - z, p)}.
        takeaway: Check that the prime does not divide the base before using Fermat's theorem.
      - id: power-composite-modulus
        title: A power with a composite modulus
        skill: 6
        kind: chain
        variants:
          - {a: 2, n: 103, p: 5, q: 7}
          - {a: 3, n: 93, p: 5, q: 11}
          - {a: 2, n: 83, p: 7, q: 11}
        let:
          r: mod(a^mod(n, p - 1), p)
          s: mod(a^mod(n, q - 1), q)
          k: mod((r - s) * q^(p - 2), p)
        prompt: |
          A scrambling rule sends $x$ to $x^@{n} \bmod @{p * q}$, where the modulus is a product of two primes. Where does it send @{a}?
        number:
          answer: s + k * q
          slips:
            - value: s
              why: That is the remainder for @{q} alone, and it does not fit @{p}.
        run:
          python: print(@{a} ** @{n} % (@{p} * @{q}))
        steps:
          - title: Split the modulus into primes
            text: |
              Fermat's theorem needs a prime, so work with @{p} and @{q} separately.
          - title: Reduce the power for each prime
            text: |
              Modulo @{p}, the exponent shrinks to @{mod(n, p - 1)} and the power leaves @{r}. Modulo @{q}, it shrinks to @{mod(n, q - 1)} and the power leaves @{s}.
          - title: Rejoin the two remainders
            text: |
              Among @{s + q * (0:k)}, the one that leaves @{r} on division by @{p} is @{s + k * q}.
        takeaway: For a product of distinct primes, solve for each prime and combine the results.
