skills:
  - Use prime factors to find divisors, common factors and multiples
  - Find remainders and units digits from a repeating cycle
  - Work out whether an expression is odd or even, positive or negative
  - Simplify and compare powers and roots
  - Treat absolute value and order as facts about the number line
  - Settle a comparison by testing negatives, fractions and extremes
lessons:
  - id: primes-and-remainders
    title: Primes and Remainders
    cards:
      - title: Primes are the building blocks
        text: |
          One integer divides another when the second holds all of its prime factors, at least as many times. Take $84 = 2^2 \cdot 3 \cdot 7$ and $90 = 2 \cdot 3^2 \cdot 5$.

          The **greatest common factor** takes the lower power of each prime: $2 \cdot 3 = 6$. The **least common multiple** takes the higher: $2^2 \cdot 3^2 \cdot 5 \cdot 7 = 1260$.

          A divisor of 84 uses zero, one or two 2s, zero or one 3, and zero or one 7, so there are $3 \cdot 2 \cdot 2 = 12$ divisors. In a perfect square every exponent is even, and in a perfect cube every exponent is a multiple of 3.
      - title: Primes inside a factorial
        text: |
          The factorial $n!$ is the product of the integers from 1 to $n$. To count how often a prime appears in it, count the multiples of the prime, then of its square, then of its cube.

          In $10!$, five numbers are multiples of 2. Two of them, 4 and 8, give a second 2, and 8 gives a third. So $10!$ holds $5 + 2 + 1 = 8$ factors of 2.
      - title: Remainders repeat
        text: |
          "Dividing $n$ by 5 leaves 3" means $n = 5q + 3$ for an integer $q$. Such numbers come every 5: 3, 8, 13, and so on. Numbers that meet two such conditions are spaced by the least common multiple of the divisors.

          In a sum or product you may replace each number with its remainder. A units digit is a remainder on division by 10, so the units digits of powers cycle. Powers of 2 end in 2, 4, 8, 6 and then repeat. Since $23 = 4 \cdot 5 + 3$, the number $2^{23}$ ends in the third of these, 8.
      - title: How a comparison question works
        text: |
          About a third of GRE Quantitative questions show two quantities and ask how they compare. The four answers never change: Quantity A is greater, Quantity B is greater, they are equal, or the relationship cannot be determined.

          "Greater" and "equal" mean in **every** case that the given facts allow. If two allowed cases disagree, the relationship cannot be determined. When both quantities are fixed numbers, however awkward to compute, it can always be determined.
    problems:
      - id: fewest-square-tiles
        title: Covering a wall with square tiles
        skill: 1
        variants:
          - {L: 252, W: 180, fl: '2^2 \cdot 3^2 \cdot 7', fw: '2^2 \cdot 3^2 \cdot 5', fg: '2^2 \cdot 3^2'}
          - {L: 264, W: 168, fl: '2^3 \cdot 3 \cdot 11', fw: '2^3 \cdot 3 \cdot 7', fg: '2^3 \cdot 3'}
          - {L: 270, W: 150, fl: '2 \cdot 3^3 \cdot 5', fw: '2 \cdot 3 \cdot 5^2', fg: '2 \cdot 3 \cdot 5'}
        let:
          g: gcd(L, W)
        prompt: |
          A rectangular wall measuring @{L} cm by @{W} cm is to be covered exactly by a grid of identical square tiles, with no gaps and no cutting. What is the least possible number of tiles?
        number:
          answer: L * W / g^2
          slips:
            - value: g
              why: That is the side of the largest tile in centimeters. The question asks how many tiles are used.
            - value: L * W / g
              why: That divides the wall's area by the tile's side instead of by the tile's area.
        verify: 'fits = filter(1:W, f(s) = mod(L, s) == 0 and mod(W, s) == 0); answer == min(map(fits, t(s) = (L / s) * (W / s)))'
        steps:
          - title: Decide what the tile's side must do
            text: |
              The side must fit a whole number of times into both @{L} and @{W}. The fewest tiles come from the largest such side, the greatest common factor.
          - title: Keep the primes that the lengths share
            text: |
              $$\begin{aligned} @{L} &= @{fl} \\ @{W} &= @{fw} \end{aligned}$$
              The lower power of each shared prime gives a side of $@{fg} = @{g}$ cm.
          - title: Count the columns and rows
            text: |
              There are $@{L}/@{g} = @{L / g}$ tiles one way and $@{W}/@{g} = @{W / g}$ the other.
              $$@{L / g} \times @{W / g} = @{L * W / g^2}$$
        takeaway: The largest piece that fits evenly into two lengths is their greatest common factor.
      - id: remainder-of-expression
        title: A remainder without the number
        skill: 2
        variants:
          - {d: 7, r: 5, k: 4}
          - {d: 9, r: 7, k: 4}
          - {d: 11, r: 8, k: 6}
        let:
          t: r^2 + k * r
        prompt: |
          When the positive integer $n$ is divided by @{d}, the remainder is @{r}. What is the remainder when $n^2 + @{k}n$ is divided by @{d}?
        number:
          answer: mod(t, d)
          slips:
            - value: t
              why: That stops before dividing. A remainder on division by @{d} must be less than @{d}.
            - value: mod(r^2 + k, d)
              why: That adds only @{k} for the second term. The term is @{k} times $n$, so it contributes @{k * r}.
        verify: 'countOf(f(q) = mod((d * q + r)^2 + k * (d * q + r), d) == answer, 1, 20) == 20'
        steps:
          - title: Split n into a multiple and a leftover
            text: |
              Write $n = @{d}q + @{r}$. When $n^2 + @{k}n$ is expanded, every term that contains $@{d}q$ is a multiple of @{d} and leaves nothing over.
          - title: Evaluate with the leftover alone
            text: |
              Only the @{r} can affect the remainder, so put it in place of $n$.
              $$@{r}^2 + @{k}(@{r}) = @{t}$$
          - title: Remove the remaining multiples
            text: |
              That is still more than @{d}, so divide once more.
              $$@{t} = @{d} \times @{floor(t / d)} + @{mod(t, d)}$$
              The remainder is @{mod(t, d)}.
        takeaway: In sums and products, a number can be replaced by its remainder.
      - id: divisors-that-are-multiples
        title: Counting divisors of one kind
        skill: 1
        kind: chain
        variants:
          - {N: 720, a: 4, b: 2, c: 1}
          - {N: 1800, a: 3, b: 2, c: 2}
          - {N: 2160, a: 4, b: 3, c: 1}
        prompt: |
          How many of the positive divisors of @{commas(N)} are multiples of 6?
        number:
          answer: a * b * (c + 1)
          slips:
            - value: (a + 1) * (b + 1) * (c + 1)
              why: That counts every divisor, including those that lack a 2 or a 3.
            - value: a * b * c
              why: That also requires a factor of 5, so it counts only the multiples of 30.
            - value: N / 6
              why: That counts all multiples of 6 up to @{commas(N)}, and most of them do not divide it.
        verify: answer == countOf(f(x) = mod(N, x) == 0 and mod(x, 6) == 0, 1, N)
        steps:
          - title: Break the number into primes
            text: |
              Every divisor is built by choosing how many of each prime to use.
              $$@{commas(N)} = 2^@{a} \cdot 3^@{b} \cdot 5^@{c}$$
          - title: List the exponents that are allowed
            text: |
              A multiple of 6 needs at least one 2 and one 3. So the exponent of 2 runs from 1 to @{a}, that of 3 from 1 to @{b}, and that of 5 from 0 to @{c}.
          - title: Multiply the numbers of choices
            text: |
              Each combination of exponents gives a different divisor.
              $$@{a} \times @{b} \times @{c + 1} = @{a * b * (c + 1)}$$
        takeaway: Count divisors by counting the allowed exponents of each prime and multiplying.
      - id: complete-the-cube
        title: Making a perfect cube
        skill: 1
        variants:
          - {N: 1200, a: 4, b: 1, c: 2}
          - {N: 2400, a: 5, b: 1, c: 2}
          - {N: 1440, a: 5, b: 2, c: 1}
        let:
          p: 6 - a
          q: 3 - b
          r: 3 - c
          k: 2^p * 3^q * 5^r
        prompt: |
          If $k$ and $m$ are positive integers and $@{commas(N)}k = m^3$, what is the least possible value of $k$?
        choice:
          show: '@{commas(it)}'
          right: {value: k}
          wrong:
            - value: 2^mod(a, 2) * 3^mod(b, 2) * 5^mod(c, 2)
              why: That makes every exponent even, which gives a perfect square. A cube needs multiples of 3.
            - value: '30'
              why: That supplies one more of each prime, but a prime that appears only once needs two more.
            - value: '60'
              why: That is the least value of $m$, the cube root, and the question asks for $k$.
            - value: N^2
              why: That does make a cube, but it supplies far more of each prime than is needed.
        verify: 'answer == min(filter(1:400, f(x) = round(cbrt(N * x))^3 == N * x))'
        steps:
          - title: Factor the known part
            text: |
              Whether a number is a cube depends on the exponents of its primes.
              $$@{commas(N)} = 2^@{a} \cdot 3^@{b} \cdot 5^@{c}$$
          - title: Find the smallest cube that contains it
            text: |
              Cubing $m$ triples each of its exponents, so raise each exponent to the next multiple of 3.
              $$m^3 = 2^6 \cdot 3^3 \cdot 5^3$$
          - title: Supply what is missing
            text: |
              Subtract the exponents that are already there.
              $$k = 2^@{p} \cdot 3^@{q} \cdot 5^@{r} = @{k}$$
              As a check, $@{commas(N)} \times @{k} = 60^3$.
        takeaway: In a perfect cube, the exponent of every prime is a multiple of 3.
      - id: remainders-of-powers
        title: Remainders of two large powers
        skill: 2
        kind: chain
        variants:
          - {p: 17, m: 43, q: 28, n: 36, key: a}
          - {p: 23, m: 47, q: 12, n: 54, key: b}
          - {p: 27, m: 58, q: 38, n: 62, key: equal}
        let:
          cp: map([1, 2, 3, 4], f(x) = mod(p^x, 10))
          cq: map([1, 2, 3, 4], f(x) = mod(q^x, 10))
          jp: mod(m - 1, 4) + 1
          jq: mod(n - 1, 4) + 1
          up: cp[jp]
          uq: cq[jq]
        prompt: |
          Compare the quantities.

          **Quantity A:** The remainder when $@{p}^@{m}$ is divided by 5

          **Quantity B:** The remainder when $@{q}^@{n}$ is divided by 5
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That compares the units digits, @{up} and @{uq}. Another 5 still comes out of @{up}, leaving @{mod(up, 5)}.
            - id: b
              text: Quantity B is greater
              why: A larger base need not leave a larger remainder. Only the last digit of the power matters, and it leaves @{mod(uq, 5)} here.
            - id: equal
              text: The two quantities are equal
              why: Both cycles have length 4, but the powers stop at digits that leave different remainders, @{mod(up, 5)} and @{mod(uq, 5)}.
            - id: unknown
              text: The relationship cannot be determined
              why: The powers overflow a calculator, but each is one fixed number with one fixed remainder.
        verify: 'd = iterate(f(x) = mod(x * p, 5), 1, m) - iterate(g(x) = mod(x * q, 5), 1, n); answer == ["b", "equal", "a"][sign(d) + 2]'
        steps:
          - title: Decide which digits matter
            text: |
              Tens, hundreds and all higher places are multiples of 5. So the remainder depends only on the units digit.
          - title: Find each cycle of units digits
            text: |
              Multiply repeatedly and keep only the last digit. Powers of @{p} end in @{cp}, and powers of @{q} end in @{cq}. Both patterns then repeat.
          - title: Locate each exponent in its cycle
            text: |
              Whole cycles of four change nothing.
              $$\begin{aligned} @{m} &= 4 \times @{(m - jp) / 4} + @{jp} \\ @{n} &= 4 \times @{(n - jq) / 4} + @{jq} \end{aligned}$$
              So $@{p}^@{m}$ ends in the @{ordinal(jp)} digit of its cycle, @{up}, and $@{q}^@{n}$ in the @{ordinal(jq)} of its own, @{uq}.
          - title: Divide each units digit by 5
            text: |
              The digit @{up} leaves @{mod(up, 5)} and the digit @{uq} leaves @{mod(uq, 5)}, so @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: The units digit fixes the remainder on division by 2, 5 or 10, and units digits of powers repeat every four steps.
      - id: two-remainder-conditions
        title: Integers with two given remainders
        skill: 2
        kind: chain
        variants:
          - {a: 6, b: 8, r: 5, s: 3, N: 400}
          - {a: 6, b: 9, r: 1, s: 4, N: 500}
          - {a: 4, b: 10, r: 1, s: 3, N: 375}
        let:
          first: s + b
          L: lcm(a, b)
          J: floor((N - first) / L)
        prompt: |
          How many positive integers less than @{N} leave a remainder of @{r} when divided by @{a} and a remainder of @{s} when divided by @{b}?
        choice:
          show: '@{it}'
          right: {value: J + 1}
          wrong:
            - value: J
              why: That counts the jumps of @{L} and leaves out the starting number, @{first}.
            - value: floor((N - first) / (a * b)) + 1
              why: That spaces the numbers by the product @{a * b}. The divisors share a factor, so the pattern repeats every @{L}.
            - value: floor((N - 1 - s) / b) + 1
              why: That counts every number that leaves @{s} on division by @{b}, without applying the other condition.
            - value: floor((N - first) / (a + b)) + 1
              why: That spaces the numbers by the sum @{a + b}, but adding @{a + b} changes both remainders.
        verify: answer == countOf(f(x) = mod(x, a) == r and mod(x, b) == s, 1, N - 1)
        steps:
          - title: Find the smallest number that works
            text: |
              List the numbers that leave @{s} on division by @{b}: @{s}, @{s + b}, @{s + 2 * b}, and so on. The first that also leaves @{r} on division by @{a} is @{first}.
          - title: Find the gap to the next one
            text: |
              To keep both remainders, the amount added must be a multiple of both @{a} and @{b}. Their least common multiple is @{L}, so the numbers are $@{first} + @{L}k$ for $k = 0, 1, 2, \ldots$
          - title: Count the terms under the limit
            text: |
              See how many jumps fit.
              $$\frac{@{N} - @{first}}{@{L}} \approx @{fix((N - first) / L, 2)}$$
              So $k$ runs from 0 to @{J}, which is @{J + 1} values. The last number is @{first + L * J}.
        takeaway: Numbers that meet two remainder conditions are spaced by the least common multiple of the divisors.
      - id: power-inside-factorial
        title: The highest power dividing a factorial
        skill: 1
        kind: chain
        variants:
          - {n: 30, m: 24, a: 3, b: 1}
          - {n: 28, m: 12, a: 2, b: 1}
          - {n: 29, m: 18, a: 1, b: 2}
        let:
          twos: floor(n / 2) + floor(n / 4) + floor(n / 8) + floor(n / 16)
          threes: floor(n / 3) + floor(n / 9) + floor(n / 27)
          k2: floor(twos / a)
          k3: floor(threes / b)
        prompt: |
          What is the greatest integer $k$ for which $@{m}^k$ is a factor of $@{n}!$, the product of the integers from 1 to @{n}?
        choice:
          show: '@{it}'
          right: {value: 'min(k2, k3)'}
          wrong:
            - value: max(k2, k3)
              why: 'That looks only at the @{k2 > k3 ? 2 : 3}s. The @{k2 > k3 ? 3 : 2}s run out sooner.'
            - value: floor(n / m)
              why: That counts only the multiples of @{m} in the product. Primes from different factors also combine to make @{m}.
            - value: min(floor(floor(n / 2) / a), floor(floor(n / 3) / b))
              why: That takes just one 2 from each even number and one 3 from each multiple of 3. Numbers such as 8 and 9 give more.
            - value: k2 + k3
              why: That adds the limits set by the 2s and by the 3s. Each copy of @{m} needs both primes, so the smaller limit decides.
        verify: 'F = prod(map(1:n, f(x) = gcd(x, 432))); mod(F, m^answer) == 0 and mod(F / m^answer, m) != 0'
        steps:
          - title: See which primes each copy uses
            text: |
              Since $@{m} = 2^@{a} \cdot 3^@{b}$, each copy of @{m} uses up @{plural(a, "factor")} of 2 and @{plural(b, "factor")} of 3.
          - title: Count the 2s in the product
            text: |
              Each multiple of 2 gives one, and the multiples of 4, 8 and 16 each give one more.
              $$@{floor(n / 2)} + @{floor(n / 4)} + @{floor(n / 8)} + @{floor(n / 16)} = @{twos}$$
          - title: Count the 3s in the product
            text: |
              Do the same with the multiples of 3, 9 and 27.
              $$@{floor(n / 3)} + @{floor(n / 9)} + @{floor(n / 27)} = @{threes}$$
          - title: See which prime runs out first
            text: |
              Used @{a} at a time, the 2s make @{k2} complete copies. Used @{b} at a time, the 3s make @{k3}. A copy needs both, so $k = @{min(k2, k3)}$.
        takeaway: The prime that limits a power is the one that runs out first, which is not always the larger prime.
  - id: signs-powers-roots
    title: Signs, Parity, Powers and Roots
    cards:
      - title: Odd, even, positive, negative
        text: |
          A sum of two integers is odd only when one is odd and the other even. A product is odd only when **every** factor is odd. Zero is even. When nothing is known about a letter, try it odd, try it even, and discard any case that contradicts the facts.

          For signs, an even power of a nonzero number is positive, and an odd power keeps the number's sign. So if $s^2 t^3 < 0$, then $t$ is negative, while $s$ may have either sign.
      - title: Powers need something in common
        text: |
          $$\begin{aligned} b^m b^n &= b^{m+n} \\ (b^m)^n &= b^{mn} \\ b^{-n} &= 1/b^n \end{aligned}$$
          No rule adds powers. Factor out the smallest one instead: $5^9 + 5^7 = 5^7(25 + 1)$, which shows the prime factors 2, 5 and 13.

          To compare powers, give them the same base or the same exponent. Since $2^{30} = 8^{10}$ and $3^{20} = 9^{10}$, the second is greater.
      - title: Roots multiply but do not add
        text: |
          The sign $\sqrt{x}$ means the root that is not negative, and it is the same as the power $x^{1/2}$. Roots split over products, so $\sqrt{28} = \sqrt{4}\sqrt{7} = 2\sqrt{7}$.

          They do not split over sums: $\sqrt{9} + \sqrt{16} = 7$, but $\sqrt{9 + 16} = 5$. Roots can be added only when they are multiples of the same root, as in $2\sqrt{7} + \sqrt{7} = 3\sqrt{7}$.
    problems:
      - id: four-ways-with-a-power
        title: Four operations on one power
        skill: 4
        variants:
          - {n: 10}
          - {n: 16}
        prompt: |
          Match each expression to the single power that equals it.
        match:
          - left: $2^@{n} + 2^@{n}$
            right: $2^@{n + 1}$
            why: Two copies of a number are 2 times that number, which is one more factor of 2.
          - left: $2^@{n} \cdot 2^@{n}$
            right: $2^@{2 * n}$
            why: Multiplying powers of one base adds the exponents.
          - left: $2^@{n} - 2^@{n - 1}$
            right: $2^@{n - 1}$
            why: The second term is half of the first, so the other half remains.
          - left: $\sqrt{2^@{n}}$
            right: $2^@{n / 2}$
            why: A square root halves the exponent.
        steps:
          - title: Factor the sum and the difference
            text: |
              Exponent rules do not cover adding, so take out the common power.
              $$2^@{n}(1 + 1) = 2^@{n + 1}$$
              $$2^@{n - 1}(2 - 1) = 2^@{n - 1}$$
          - title: Count the factors in the product
            text: |
              There are @{n} factors of 2 followed by @{n} more.
              $$2^{@{n} + @{n}} = 2^@{2 * n}$$
          - title: Write the root as a power
            text: |
              A square root is the power one half, and a power of a power multiplies exponents.
              $$(2^@{n})^{1/2} = 2^@{n / 2}$$
        takeaway: Products and roots act on exponents directly, but sums and differences must be factored first.
      - id: sign-from-powers
        title: What a negative product reveals
        skill: 3
        variants:
          - {p: 3, q: 2, r: 5, key: xz, ev: y, o1: x, o2: z}
          - {p: 4, q: 7, r: 3, key: yz, ev: x, o1: y, o2: z}
          - {p: 5, q: 3, r: 6, key: xy, ev: z, o1: x, o2: y}
        prompt: |
          If $x^@{p} y^@{q} z^@{r} < 0$, which of the following must be negative?
        choice:
          pick: key
          options:
            - id: xy
              text: $xy$
              why: The even power hides the sign of $@{ev}$, so $xy$ can be positive.
            - id: xz
              text: $xz$
              why: The even power hides the sign of $@{ev}$, so $xz$ can be positive.
            - id: yz
              text: $yz$
              why: The even power hides the sign of $@{ev}$, so $yz$ can be positive.
            - id: xyz
              text: $xyz$
              why: That drops all three exponents, but only odd ones keep the sign. A negative $@{ev}$ makes $xyz$ positive.
            - id: total
              text: $x + y + z$
              why: A product tells you about signs and nothing about sizes. One large positive number makes the sum positive.
        verify: 'val(x, y, z) = answer == "xy" ? x * y : answer == "xz" ? x * z : answer == "yz" ? y * z : answer == "xyz" ? x * y * z : x + y + z; bad(x, y, z) = x^p * y^q * z^r < 0 and val(x, y, z) >= 0; countOf(f(k) = bad((-1)^k, (-1)^floor(k / 2), (-1)^floor(k / 4)), 0, 7) == 0'
        steps:
          - title: Set aside the factor whose sign is certain
            text: |
              The product is not zero, so none of the letters is zero. The even power of $@{ev}$ is then positive whatever the sign of $@{ev}$, and dividing by it keeps the inequality.
          - title: Simplify the odd powers
            text: |
              An odd power has the same sign as its base. What remains therefore has the sign of $@{o1}@{o2}$, so $@{o1}@{o2} < 0$.
          - title: Check that nothing else is forced
            text: |
              Take $@{o1} = 5$ and $@{o2} = -1$. Both $@{ev} = 1$ and $@{ev} = -1$ are allowed, so any product containing $@{ev}$ can have either sign, and the sum is positive both times.
        takeaway: In a sign question, delete the even powers and replace each odd power with its base.
      - id: sum-of-roots
        title: Two roots against one
        skill: 4
        variants:
          - {p: 2, q: 3, s: 3, c: 60, key: a}
          - {p: 3, q: 5, s: 2, c: 128, key: equal}
          - {p: 2, q: 3, s: 5, c: 130, key: b}
        let:
          u: p^2 * s
          v: q^2 * s
          t: (p + q)^2 * s
        prompt: |
          Compare the quantities.

          **Quantity A:** $\sqrt{@{u}} + \sqrt{@{v}}$

          **Quantity B:** $\sqrt{@{c}}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Rounding each root up overstates the sum. It is exactly $\sqrt{@{t}}$, which does not exceed $\sqrt{@{c}}$.
            - id: b
              text: Quantity B is greater
              why: That adds under the root signs to get $\sqrt{@{u + v}}$. The sum is really $\sqrt{@{t}}$.
            - id: equal
              text: The two quantities are equal
              why: A rough estimate makes them look alike, but their squares are @{t} and @{c}.
            - id: unknown
              text: The relationship cannot be determined
              why: Roots that never end as decimals are still fixed numbers, and two fixed numbers can always be compared.
        verify: 'd = round(sqrt(p^2 * s) + sqrt(q^2 * s) - sqrt(c), 8); answer == ["b", "equal", "a"][sign(d) + 2]'
        steps:
          - title: Pull the square factors out of Quantity A
            text: |
              Roots can be added only as multiples of the same root.
              $$\begin{aligned} \sqrt{@{u}} &= \sqrt{@{p^2} \cdot @{s}} = @{surd(u)} \\ \sqrt{@{v}} &= \sqrt{@{q^2} \cdot @{s}} = @{surd(v)} \end{aligned}$$
          - title: Add, and return to a single root
            text: |
              A coefficient goes back under the root as its square.
              $$@{surd(t)} = \sqrt{@{(p + q)^2} \cdot @{s}} = \sqrt{@{t}}$$
          - title: Compare what is under the roots
            text: |
              Square roots keep positive numbers in order. We have @{t} against @{c}, so @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: Add roots by simplifying them to multiples of one root, never by adding the numbers inside.
      - id: parity-by-cases
        title: Three integers and two clues
        skill: 3
        kind: chain
        prompt: |
          For the integers $a$, $b$ and $c$, the number $ab + c$ is odd and the number $a + bc$ is even. Which of the following must be an even integer?

          I. $a + b$

          II. $\dfrac{a + b}{2}$

          III. $\dfrac{ab}{2}$
        choice:
          right: I and III only
          wrong:
            - text: I only
              why: Halving can spoil evenness, but $ab$ holds a 2 from each factor, and one of them survives.
            - text: I and II only
              why: That has it backward. Multiplying two even numbers guarantees a multiple of 4, and adding them does not.
            - text: I, II and III
              why: That comes from testing only cases such as $a = b = 2$. With $a = 2$ and $b = 4$, half the sum is 3.
            - text: None of the three
              why: Each clue alone leaves the letters open, but together they force both $a$ and $b$ to be even.
        verify: 'bad(a, b, c, j) = mod(a * b + c, 2) == 1 and mod(a + b * c, 2) == 0 and mod([a + b, (a + b) / 2, a * b / 2][j], 2) != 0; holds(j) = countOf(f(k) = bad(mod(k, 4), mod(floor(k / 4), 4), floor(k / 16), j), 0, 63) == 0; holds(1) and not holds(2) and holds(3) and answer == "I and III only"'
        steps:
          - title: Test whether b can be odd
            text: |
              Multiplying by an odd $b$ does not change whether a number is odd or even. Both $ab + c$ and $a + bc$ would then behave like $a + c$, yet one is odd and the other even. So $b$ is even.
          - title: Use that in both clues
            text: |
              Now $ab$ and $bc$ are even. For $ab + c$ to be odd, $c$ is odd. For $a + bc$ to be even, $a$ is even.
          - title: Make the factors of 2 visible
            text: |
              Write $a = 2m$ and $b = 2n$, where $m$ and $n$ are any integers.
              $$\begin{aligned} a + b &= 2(m + n) \\ (a + b)/2 &= m + n \\ ab/2 &= 2mn \end{aligned}$$
              I and III are always even. II is odd when, for example, $m = 1$ and $n = 2$.
        takeaway: When a parity question divides by 2, write each even number as 2 times an integer and count the 2s.
      - id: negative-powers-compared
        title: Two tiny powers
        skill: 4
        kind: chain
        variants:
          - {p: 5, m: 3, q: 2, n: 7, g: 12, key: a}
          - {p: 3, m: 3, q: 5, n: 2, g: 17, key: b}
          - {p: 27, m: 2, q: 9, n: 3, g: 14, key: equal}
        prompt: |
          Compare the quantities.

          **Quantity A:** $@{p}^{-@{m * g}}$

          **Quantity B:** $@{q}^{-@{n * g}}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: '@{key == "b" ? "That compares the denominators and forgets to reverse the result" : "That goes by the less negative exponent and ignores the larger base"}. The denominators are $@{p^m}^@{g}$ and $@{q^n}^@{g}$.'
            - id: b
              text: Quantity B is greater
              why: The smaller base does not make the smaller denominator here, since it has the larger exponent. Compare $@{q}^@{n} = @{q^n}$ with $@{p}^@{m} = @{p^m}$.
            - id: equal
              text: The two quantities are equal
              why: Both show as 0 on a basic calculator, but they are built from @{p^m} and @{q^n}, which differ.
            - id: unknown
              text: The relationship cannot be determined
              why: Base and exponent pull in opposite directions, but no variable is involved, so exactly one relationship holds.
        verify: 'd = round(n * g * log(q) - m * g * log(p), 8); answer == ["b", "equal", "a"][sign(d) + 2]'
        steps:
          - title: Look for a factor shared by the exponents
            text: |
              Powers are easy to compare when their exponents match. Here $@{m * g} = @{m} \times @{g}$ and $@{n * g} = @{n} \times @{g}$.
          - title: Rewrite both with that exponent
            text: |
              Leave the minus signs aside for a moment.
              $$\begin{aligned} @{p}^@{m * g} &= (@{p}^@{m})^@{g} = @{p^m}^@{g} \\ @{q}^@{n * g} &= (@{q}^@{n})^@{g} = @{q^n}^@{g} \end{aligned}$$
          - title: Take the reciprocals
            text: |
              A negative exponent puts the power in the denominator.
              $$A = \frac{1}{@{p^m}^@{g}}, \quad B = \frac{1}{@{q^n}^@{g}}$$
              @{key == "a" ? "Quantity A has the smaller denominator, so it is greater" : key == "b" ? "Quantity B has the smaller denominator, so it is greater" : "The denominators match, so the quantities are equal"}.
        takeaway: Match the exponents to compare powers, and remember that reciprocals reverse the order of positive numbers.
      - id: prime-factor-of-a-sum
        title: The largest prime in a sum of powers
        skill: 4
        kind: chain
        variants:
          - {p: 12, r: 7, q: 20, lo: 5, hi: 17, drop: 7}
          - {p: 13, r: 8, q: 22, lo: 7, hi: 13, drop: 5}
          - {p: 11, r: 6, q: 17, lo: 13, hi: 19, drop: 41}
        let:
          u: 3^(2 * p - q)
          v: 3^(3 * r - q)
        prompt: |
          What is the greatest prime factor of $9^@{p} + 27^@{r} + 3^@{q}$?
        choice:
          show: '@{it}'
          right: {value: hi}
          wrong:
            - value: '3'
              why: Each term has only the prime 3, but adding the terms creates new prime factors.
            - value: lo * hi
              why: That is a factor, but it is not prime, since $@{lo * hi} = @{lo} \times @{hi}$.
            - value: lo
              why: That is the first prime found in @{lo * hi}. Its partner, @{hi}, is prime as well.
            - value: drop
              why: That factors @{u + v} instead of @{u + v + 1}. Taking $3^@{q}$ out of itself leaves 1, not 0.
        verify: 'N = 9^p + 27^r + 3^q; answer == max(filter(2:300, f(x) = isPrime(x) and gcd(N, x) == x))'
        steps:
          - title: Write every term with one base
            text: |
              Since $9 = 3^2$ and $27 = 3^3$, the sum is
              $$3^@{2 * p} + 3^@{3 * r} + 3^@{q}$$
          - title: Factor out the smallest power
            text: |
              Prime factors can be read from a product, never from a sum.
              $$3^@{q}(@{u} + @{v} + 1) = 3^@{q} \cdot @{u + v + 1}$$
          - title: Finish the factoring
            text: |
              Trying small primes shows that $@{u + v + 1} = @{lo} \times @{hi}$. The prime factors are 3, @{lo} and @{hi}, and the greatest is @{hi}.
        takeaway: To find the factors of a sum of powers, take out the smallest power and factor what is left.
  - id: testing-numbers
    title: The Number Line and Test Values
    cards:
      - title: Absolute value is distance
        text: |
          The absolute value $|x|$ is the distance from $x$ to 0, and $|x - y|$ is the distance between $x$ and $y$. A distance does not say which side, so it usually allows two positions. The points 3 units from 1 are 4 and $-2$.

          On a scale with equally spaced marks, find the size of a step by counting the **gaps** between two known marks, not the marks themselves.
        figures:
          - alt: On a number line, arrows of length 3 lead from 1 left to −2 and right to 4.
            diagram: |
              numberline -3..5
              arrow 1,0.7 -2,0.7 "3" blue mid above
              arrow 1,0.7 4,0.7 "3" orange mid above
              point 1,0
      - title: Numbers behave differently by region
        text: |
          The points $-1$, 0 and 1 cut the number line into regions with different habits. Multiplying by a number between 0 and 1 pulls a value **toward** zero, and dividing by one pushes it away. For a negative value, moving toward zero is an increase: half of $-6$ is $-3$, which is greater.

          So a good set of test values has zero, one, a fraction, a negative and something very large, as far as the conditions allow.
      - title: Try to break your first result
        text: |
          Suppose $x > 0$, Quantity A is $x^2$ and Quantity B is $x$. With $x = 3$, A is greater. Now hunt for a value that gives anything else. With $x = 1$ they are equal, so the relationship cannot be determined. One tie is enough.

          Tests can disprove a claim but cannot prove it. If every test agrees, look for the reason before you answer. The same goes for any question that asks what **must** be true.
    problems:
      - id: powers-of-a-negative-fraction
        title: Ordering powers of one number
        skill: 6
        prompt: |
          Given that $-1 < x < 0$, put these in order from least to greatest.
        order:
          - text: $1/x$
            why: The reciprocal stays negative and is the only one of these below $-1$.
          - text: $x$
            why: It lies between $-1$ and 0, so it is above its reciprocal.
          - text: $x^3$
            why: Cubing keeps the minus sign but moves toward zero, which makes it greater than $x$.
          - text: $x^2$
            why: A square is positive, so it exceeds all three negative values.
          - text: $-x$
            why: It is a positive fraction, and $x^2$ is only a part of it.
        verify: 'countOf(f(k) = -10 / k < -k / 10 and -k / 10 < (-k / 10)^3 and (k / 10)^2 < k / 10, 1, 9) == 9'
        steps:
          - title: Choose an easy value in the range
            text: |
              No two of these expressions are equal anywhere between $-1$ and 0, so one value shows the order for all. Take $x = -\tfrac12$.
          - title: Evaluate the negative ones
            text: |
              The reciprocal is $-2$, the number itself is $-\tfrac12$, and its cube is $-\tfrac18$. Among negatives, closer to zero is greater.
          - title: Evaluate the positive ones
            text: |
              The square is $\tfrac14$ and the opposite is $\tfrac12$. So
              $$\frac{1}{x} < x < x^3 < x^2 < -x$$
        takeaway: Higher powers pull a fraction toward zero, and for a negative value that is an increase.
      - id: evenly-spaced-marks
        title: A point on an unlabeled scale
        skill: 5
        variants:
          - {u: 2, v: 8}
          - {u: -1, v: 2}
          - {u: 3, v: 12}
        let:
          s: (v - u) / 4
        prompt: |
          The marks on the number line are equally spaced. What is the coordinate of point $P$?
        figures:
          - alt: A number line with equally spaced marks. P is three gaps to the left of @{u}, and @{v} is four gaps to the right of @{u}.
            diagram: |
              numberline 0..9 bare
              point 1,0 "P" above
              point 4,0 "@{u}" above
              point 8,0 "@{v}" above
        number:
          answer: u - 3 * s
          slips:
            - value: u - 3 * (v - u) / 5
              why: That divides by the five marks from @{u} to @{v}. They enclose only four gaps.
            - value: u - 3
              why: That takes each gap to be 1, which does not fit the two labeled points.
        verify: near((v - answer) / 7, (u - answer) / 3)
        steps:
          - title: Find the length of one gap
            text: |
              Four equal gaps lead from @{u} to @{v}.
              $$\frac{@{v} - @{par(u)}}{4} = @{s}$$
          - title: Find how far P is from a known point
            text: |
              $P$ is three gaps from @{u}, a distance of $3 \times @{s} = @{3 * s}$.
          - title: Move in the right direction
            text: |
              Coordinates fall toward the left, so subtract.
              $$@{u} - @{3 * s} = @{u - 3 * s}$$
        takeaway: The step of a scale is the difference between two labels divided by the number of gaps between them.
      - id: cube-against-doubling
        title: A cube against a power of two
        skill: 6
        prompt: |
          Given that $n$ is an integer greater than 1, compare the quantities.

          **Quantity A:** $n^3$

          **Quantity B:** $2^n$
        choice:
          pick: '"unknown"'
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That holds for $n$ from 2 to 9, so it comes from testing only small values.
            - id: b
              text: Quantity B is greater
              why: Doubling wins in the long run, but small values such as $n = 2$ are allowed too.
            - id: equal
              text: The two quantities are equal
              why: A base and an exponent cannot trade roles. At $n = 2$ the values are 8 and 4.
            - id: unknown
              text: The relationship cannot be determined
              why: Small and large values of $n$ give opposite results.
        verify: 's = map(2:20, f(n) = sign(n^3 - 2^n)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Try the smallest allowed value
            text: |
              With $n = 2$, Quantity A is $2^3 = 8$ and Quantity B is $2^2 = 4$. Here A is greater.
          - title: Ask which quantity grows faster
            text: |
              Each step up in $n$ doubles $2^n$. The cube grows by a shrinking factor: from $5^3 = 125$ to $6^3 = 216$ is already less than double. So a large $n$ is worth a test.
          - title: Try a large value
            text: |
              With $n = 10$, Quantity A is $10^3 = 1000$ and Quantity B is $2^{10} = 1024$. Now B is greater, so the relationship cannot be determined.
        takeaway: When a variable has no upper limit, test a large value as well as small ones.
      - id: three-regions
        title: What must hold for three points
        skill: 6
        kind: chain
        prompt: |
          If $p < -1 < q < 0 < r < 1$, which of the following must be true?

          I. $pq > r$

          II. $\dfrac{p}{q} > r$

          III. $qr > q$
        choice:
          right: II and III only
          wrong:
            - text: II only
              why: That assumes that multiplying by a fraction makes a number smaller. It moves the negative $q$ toward zero, which is an increase.
            - text: III only
              why: That misses that $p/q$ is positive and has a numerator larger in size than its denominator, so it exceeds 1.
            - text: I and II only
              why: The product $pq$ is positive but can be tiny, and $qr$ is nearer to zero than $q$, so it is the greater.
            - text: I, II and III
              why: Statement I passes many tests but fails when $q$ is close to zero, as with $p = -2$, $q = -0.1$ and $r = 0.5$.
        verify: 'fails(j) = sumOf(f(a) = sumOf(g(b) = countOf(h(c) = [a * b / 10 - c / 10, 10 * a / b - c / 10, b / 10 - b * c / 100][j] <= 0, 1, 9), 1, 9), 2, 4); fails(1) > 0 and fails(2) == 0 and fails(3) == 0 and answer == "II and III only"'
        steps:
          - title: Push statement I to an extreme
            text: |
              The product $pq$ is positive, but a $q$ near zero makes it small. With $p = -2$, $q = -0.1$ and $r = 0.5$, it is $(-2)(-0.1) = 0.2$, which is less than $r$. So I can fail.
          - title: Compare the quotient with 1
            text: |
              Two negatives give a positive quotient. Since $|p| > 1$ and $|q| < 1$, that quotient exceeds 1, and so it exceeds $r$. II always holds.
          - title: Build statement III from a known fact
            text: |
              Start from $r < 1$ and multiply by the negative number $q$, which reverses the sign: $qr > q$. III always holds.
        takeaway: To test a "must be true" statement, push each value toward the ends of its range.
      - id: two-possible-positions
        title: A point fixed by a ratio of distances
        skill: 5
        kind: chain
        variants:
          - {p: -7, q: 13, k: 3}
          - {p: -11, q: 7, k: 2}
          - {p: -9, q: 21, k: 4}
        let:
          D: q - p
          d1: D / (k + 1)
          d2: D / (k - 1)
        prompt: |
          On a number line, point $P$ is at $@{p}$ and point $Q$ is at $@{q}$. Point $R$ is on the same line and is @{k} times as far from $P$ as it is from $Q$. What is the sum of all possible coordinates of $R$?
        number:
          answer: 2 * q - d1 + d2
          slips:
            - value: q - d1
              why: That is only the position between $P$ and $Q$. There is another beyond $Q$.
            - value: 2 * p + d1 - d2
              why: That reverses the condition, making $R$ @{k} times as far from $Q$ as from $P$.
            - value: 2 * q
              why: That puts the two positions at equal distances from $Q$. The outer one is farther from it.
        verify: 'answer == sum(filter(-100:100, f(x) = abs(x - p) == k * abs(x - q)))'
        steps:
          - title: Decide where R can lie
            text: |
              $R$ is nearer to $Q$ than to $P$, so it is either between them or beyond $Q$. Let $d$ be its distance from $Q$. The distance from $P$ to $Q$ is $@{q} - (@{p}) = @{D}$.
          - title: Place R between the points
            text: |
              Here the two distances add up to the whole gap.
              $$@{k}d + d = @{D}, \quad d = @{d1}$$
              So $R$ is at $@{q} - @{d1} = @{q - d1}$.
          - title: Place R beyond Q
            text: |
              Here the two distances differ by the gap.
              $$@{k}d - d = @{D}, \quad d = @{d2}$$
              So $R$ is at $@{q} + @{d2} = @{q + d2}$.
          - title: Add the coordinates
            text: |
              These are the only two positions, and $@{q - d1} + @{q + d2} = @{2 * q - d1 + d2}$.
        takeaway: A condition on distances does not say which side a point is on, so check between the points and outside them.
      - id: absolute-sum-and-difference
        title: Absolute values of two unknowns
        skill: 5
        kind: chain
        variants:
          - {cond: 'xy < 0', x1: 5, y1: -2, x2: 2, y2: -5, key: unknown, reading: 'The signs are opposite, but either number may be the one farther from zero.', reason: 'With opposite signs, Quantity A is the larger size minus the smaller. Quantity B matches that only when its first term is at least as large as its second. The cases disagree, so the relationship cannot be determined.'}
          - {cond: 'x/y < -1', x1: 5, y1: -2, x2: -7, y2: 3, key: equal, reading: 'The quotient is negative, so the signs are opposite. Its size exceeds 1, so the numerator is farther from zero than the denominator.', reason: 'With opposite signs, Quantity A is the larger size minus the smaller. The condition puts the larger size first in Quantity B, so the quantities are always equal.'}
          - {cond: 'x/y > 1', x1: 5, y1: 2, x2: -7, y2: -3, key: a, reading: 'The quotient is positive, so neither number is zero and they have the same sign. Both may be negative.', reason: 'With matching signs, Quantity A adds the two sizes while Quantity B subtracts one from the other. Neither size is zero, so Quantity A is always greater.'}
        prompt: |
          Given that $@{cond}$, compare the quantities.

          **Quantity A:** $|x + y|$

          **Quantity B:** $|x| - |y|$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Adding a number of the opposite sign cancels part of $x$. With $x = 5$ and $y = -2$, both quantities are 3.
            - id: b
              text: Quantity B is greater
              why: That lets Quantity A go negative, or reads $-|y|$ as positive. Adding $y$ can cancel at most $|y|$ of the size of $x$, so A is never the smaller.
            - id: equal
              text: The two quantities are equal
              why: That needs opposite signs with $x$ at least as far from zero as $y$. The allowed case $x = @{x2}$, $y = @{y2}$ gives @{abs(x2 + y2)} and @{abs(x2) - abs(y2)}.
            - id: unknown
              text: The relationship cannot be determined
              why: The values are unknown, but $@{cond}$ fixes whether the signs match and which number is farther from zero, and nothing else matters.
        verify: 'ok(x, y) = cond == "xy < 0" ? x * y < 0 : cond == "x/y < -1" ? x / y < -1 : x / y > 1; X(k) = 2 * mod(k, 8) - 7; Y(k) = 2 * floor(k / 8) - 7; s = map(filter(0:63, f(k) = ok(X(k), Y(k))), g(k) = sign(abs(X(k) + Y(k)) - abs(X(k)) + abs(Y(k)))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Read the condition for signs and sizes
            text: |
              We are told that $@{cond}$. @{reading}
          - title: Test one allowed pair
            text: |
              Take $x = @{x1}$ and $y = @{y1}$.
              $$\begin{aligned} A &= |@{x1} @{signed(y1)}| = @{abs(x1 + y1)} \\ B &= @{abs(x1)} - @{abs(y1)} = @{abs(x1) - abs(y1)} \end{aligned}$$
          - title: Test a different kind of pair
            text: |
              Change what the condition leaves free. Take $x = @{x2}$ and $y = @{y2}$.
              $$\begin{aligned} A &= |@{x2} @{signed(y2)}| = @{abs(x2 + y2)} \\ B &= @{abs(x2)} - @{abs(y2)} = @{abs(x2) - abs(y2)} \end{aligned}$$
          - title: Find the reason behind the results
            text: |
              @{reason}
        takeaway: The size of a sum depends on whether the signs match and on which number is farther from zero.
