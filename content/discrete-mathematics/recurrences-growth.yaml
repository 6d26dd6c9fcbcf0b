skills:
  - Model a count with a recurrence
  - Unroll a recurrence
  - Use characteristic roots
  - Read terms from a generating function
  - Compare growth rates
  - Apply the master theorem
lessons:
  - id: from-smaller-cases
    title: From Smaller Cases
    cards:
      - title: Split on the last move
        text: |
          A **recurrence** gives each term from earlier ones. To find one for a count, sort the objects by how they end, and see what smaller object is left when that ending is removed.

          A climb of $n$ stairs, taken one or two at a time, ends with one of those moves. So $a_n = a_{n-1} + a_{n-2}$.
      - title: Unrolling
        text: |
          To find a formula, substitute the recurrence into itself until the pattern is clear, and follow it back to the starting value.

          If $a_n = a_{n-1} + 5$, then going back two steps adds two fives, and going back $n$ steps adds $n$ of them. So $a_n = a_0 + 5n$.
    problems:
      - id: colored-tiles
        title: Tiling a strip
        skill: 1
        variants:
          - {p: 2, q: 3}
          - {p: 4, q: 2}
          - {p: 3, q: 5}
        prompt: |
          A strip of length $n$ is covered with tiles. Tiles of length 1 come in @{p} colors, and tiles of length 2 come in @{q} colors.

          For $n \ge 3$, which expression gives the number of tilings $a_n$?
        choice:
          show: '$@{lincomb(it, ["a_{n-1}", "a_{n-2}", ""])}$'
          right: {value: '[p, q, 0]'}
          wrong:
            - value: '[q, p, 0]'
              why: It is the short tile that leaves a strip of length $n - 1$.
            - value: '[1, 1, p + q]'
              why: Each color goes with every tiling of the rest, so the counts multiply.
            - value: '[p, q + p^2, 0]'
              why: Tilings that end in two short tiles are already in the first term.
        verify: answer[1] * (p^2 + q) + answer[2] * p + answer[3] == p^3 + 2 * p * q
        steps:
          - title: Sort the tilings by their last tile
            text: |
              It is either short or long, and never both.
          - title: Count each kind
            text: |
              A short tile has @{p} colors and follows any of $a_{n-1}$ tilings. A long one has @{q} colors and follows any of $a_{n-2}$.
          - title: Add the two cases
            text: |
              So $a_n = @{p}a_{n-1} + @{q}a_{n-2}$.
        takeaway: Each possible ending contributes one term to the recurrence.
      - id: no-double-zero
        title: Strings with no double zero
        skill: 1
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        let:
          c: k - 1
          a2: k^2 - 1
          a3: c * (a2 + k)
        prompt: |
          How many strings of length 4, made from the digits 0 to @{c}, never have two zeros in a row?
        number:
          answer: c * (a3 + a2)
          slips:
            - value: k^4 - 3 * k^2
              why: That removes a string once for each place where it has a double zero.
            - value: k * c^3
              why: That stops the other digits from repeating too.
        run:
          python: |
            from itertools import product
            print(sum("00" not in "".join(s) for s in product("01234"[:@{k}], repeat=4)))
        steps:
          - title: Split on the last digit
            text: |
              One of @{c} nonzero digits can follow any good string. A final zero must follow a nonzero digit, with any good string before that.
              $$a_n = @{c}(a_{n-1} + a_{n-2})$$
          - title: Find the starting values
            text: |
              All @{k} single digits are good. Of length 2, only 00 is bad, so $a_2 = @{a2}$.
          - title: Work upward
            text: |
              Each term uses the two before it.
              $$\begin{aligned} a_3 &= @{c}(@{a2} + @{k}) = @{a3} \\ a_4 &= @{c}(@{a3} + @{a2}) = @{c * (a3 + a2)} \end{aligned}$$
        takeaway: A recurrence avoids the overlaps that make forbidden patterns hard to subtract.
      - id: growing-increments
        title: Steps that keep growing
        skill: 2
        variants:
          - {s: 3, k: 2, N: 20}
          - {s: 7, k: 4, N: 15}
          - {s: 1, k: 6, N: 30}
        prompt: |
          Given $a_0 = @{s}$ and $a_n = a_{n-1} + @{k}n$, find $a_@{N}$.
        number:
          answer: s + k * N * (N + 1) / 2
          slips:
            - value: s + k * N
              why: That adds only the last increment.
            - value: s + k * N * (N - 1) / 2
              why: The increments run up to $n = @{N}$, not @{N - 1}.
        verify: answer == iterate(f(x, j) = x + k * j, s, N)
        steps:
          - title: Unroll back to the start
            text: |
              Each step leaves its increment behind.
              $$a_n = @{s} + @{k}(1 + 2 + \dots + n)$$
          - title: Add up the bracket
            text: |
              The first @{N} positive integers total $@{N} \times @{N + 1}/2 = @{N * (N + 1) / 2}$.
          - title: Put the pieces together
            text: |
              The term is $@{s} + @{k} \times @{N * (N + 1) / 2} = @{s + k * N * (N + 1) / 2}$.
        takeaway: A recurrence that adds something at each step unrolls into a sum.
      - id: multiply-then-add
        title: Multiply, then add
        skill: 2
        kind: chain
        variants:
          - {r: 3, c: 4, s: 5}
          - {r: 4, c: 9, s: 2}
          - {r: 5, c: 8, s: 4}
        let:
          h: c / (r - 1)
        prompt: |
          Find a closed form for the sequence with $a_0 = @{s}$ and $a_n = @{r}a_{n-1} + @{c}$.
        choice:
          show: '$@{it[1]} \cdot @{r}^n @{term(it[2], "n")} @{term(it[3])}$'
          right: {value: '[s + h, 0, -h]'}
          wrong:
            - value: '[s, c, 0]'
              why: Each added @{c} is also multiplied in all the later steps.
            - value: '[s + c, 0, -c]'
              why: The geometric sum has to be divided by @{r - 1}.
            - value: '[s, 0, c]'
              why: That adds @{c} once in all, but it is added at every step.
        verify: answer[1] * r^4 + 4 * answer[2] + answer[3] == iterate(f(x) = r * x + c, s, 4)
        steps:
          - title: Unroll and watch the added terms
            text: |
              The older a @{c} is, the more often it has been multiplied. Along with $@{s} \cdot @{r}^n$, we collect
              $$@{c}(1 + @{r} + \dots + @{r}^{n-1})$$
          - title: Sum the geometric series
            text: |
              It has $n$ terms and ratio @{r}.
              $$@{c} \cdot \frac{@{r}^n - 1}{@{r - 1}} = @{h} \cdot @{r}^n - @{h}$$
          - title: Combine and test
            text: |
              So $a_n = @{s + h} \cdot @{r}^n - @{h}$. At $n = 1$ this gives @{r * s + c}, as the recurrence does.
        takeaway: Multiplying and then adding a constant unrolls into a geometric series.
      - id: regions-from-lines
        title: Cutting the plane with lines
        skill: 1
        kind: chain
        variants:
          - {p: 3, m: 4}
          - {p: 4, m: 3}
          - {p: 2, m: 6}
        let:
          gain: m * (2 * p + m + 1) / 2
        prompt: |
          Start with @{p} parallel lines in a plane. Then draw @{m} more, each crossing all the earlier lines, with no three lines through one point. How many regions are there now?
        number:
          answer: p + 1 + gain
          slips:
            - value: 1 + (p + m) * (p + m + 1) / 2
              why: That would need the parallel lines to cross one another too.
            - value: p + 1 + gain - m
              why: A line with $k$ crossings is cut into $k + 1$ pieces.
        verify: answer == 1 + p + m + combinations(p + m, 2) - combinations(p, 2)
        steps:
          - title: Find what one new line adds
            text: |
              Crossing $k$ lines cuts it into $k + 1$ pieces, and each piece splits a region. So $R_{k+1} = R_k + k + 1$.
          - title: Find the starting value
            text: |
              The @{p} parallel lines make @{p + 1} regions.
          - title: Add the gains
            text: |
              The new lines add @{(p + 1):(p + m)} regions in turn. The total is $@{p + 1} + @{gain} = @{p + 1 + gain}$.
        takeaway: Ask what the newest object adds to the ones already there.
  - id: roots-and-series
    title: Roots and Series
    cards:
      - title: Try a power
        text: |
          Putting $a_n = r^n$ into $a_n = pa_{n-1} + qa_{n-2}$ gives the **characteristic equation** $r^2 = pr + q$.

          With two different roots $r$ and $s$, every solution has the form $Ar^n + Bs^n$. With a repeated root, it has the form $(A + Bn)r^n$. In both cases, the two starting values decide the constants $A$ and $B$.
      - title: A sequence as a series
        text: |
          The **generating function** of a sequence is the power series that has $a_n$ as the coefficient of $x^n$. The key example is the geometric series.
          $$\frac{1}{1 - rx} = 1 + rx + r^2x^2 + \cdots$$
          Multiplying a series by $x^k$ moves every term $k$ places later, and adding two series adds their sequences. To multiply two series, pair every term of one with every term of the other, and collect equal powers.
    problems:
      - id: general-solutions
        title: Forms of the solution
        skill: 3
        prompt: |
          Each expression on the left equals $a_n$. Match it to the general solution.
        match:
          - left: $5a_{n-1} - 6a_{n-2}$
            right: $A \cdot 2^n + B \cdot 3^n$
            why: Its characteristic polynomial is $(r - 2)(r - 3)$.
          - left: $a_{n-1} + 6a_{n-2}$
            right: $A(-2)^n + B \cdot 3^n$
            why: Its characteristic polynomial is $(r + 2)(r - 3)$.
          - left: $6a_{n-1} - 9a_{n-2}$
            right: $(A + Bn)3^n$
            why: The root 3 is repeated.
          - left: $4a_{n-1} - 3a_{n-2}$
            right: $A + B \cdot 3^n$
            why: One root is 1, and its powers are constant.
        steps:
          - title: Move every term to one side
            text: |
              The signs flip, giving $r^2 - 5r + 6$, $r^2 - r - 6$, $r^2 - 6r + 9$ and $r^2 - 4r + 3$.
          - title: Find the roots
            text: |
              All four have the root 3. The other roots are 2, −2, 3 again, and 1.
          - title: Give each root its own term
            text: |
              A root $r$ contributes a multiple of $r^n$, and a repeat of it contributes a multiple of $nr^n$.
        takeaway: The characteristic roots are the bases of the powers in the solution.
      - id: fit-the-constants
        title: Fitting the starting values
        skill: 3
        kind: chain
        variants:
          - {r: 2, s: 5, A: 4, B: 3}
          - {r: 3, s: 4, A: 5, B: -2}
          - {r: 2, s: 4, A: -3, B: 5}
        prompt: |
          Solve this recurrence, with $a_0 = @{A + B}$ and $a_1 = @{A * r + B * s}$.
          $$a_n = @{r + s}a_{n-1} - @{r * s}a_{n-2}$$
        choice:
          show: '$@{it[1]} \cdot @{par(it[3])}^n @{signed(it[2])} \cdot @{par(it[4])}^n$'
          right: {value: '[A, B, r, s]'}
          wrong:
            - value: '[B, A, r, s]'
              why: The constants are on the wrong roots, so $a_1$ comes out as @{B * r + A * s}.
            - value: '[A, B, -r, -s]'
              why: A factor $r - @{r}$ gives the root @{r}, not its negative.
            - value: '[A, -B, r, s]'
              why: That fits the recurrence, but starts at @{A - B}.
        verify: answer[1] * answer[3]^2 + answer[2] * answer[4]^2 == (r + s) * (A * r + B * s) - r * s * (A + B) and answer[1] * answer[3] + answer[2] * answer[4] == A * r + B * s
        steps:
          - title: Solve the characteristic equation
            text: |
              The polynomial $r^2 - @{r + s}r + @{r * s}$ has roots @{r} and @{s}. So $a_n = A \cdot @{r}^n + B \cdot @{s}^n$.
          - title: Use the two starting values
            text: |
              Put in $n = 0$ and $n = 1$.
              $$A + B = @{A + B}, \quad @{r}A + @{s}B = @{A * r + B * s}$$
          - title: Solve for the constants
            text: |
              Taking @{r} times the first equation from the second leaves $@{coef(s - r, "B")} = @{(s - r) * B}$. So the constants are $A = @{A}$ and $B = @{B}$.
        takeaway: The recurrence fixes the roots, and the starting values fix their weights.
      - id: repeated-root-term
        title: A distant term
        skill: 3
        kind: chain
        variants:
          - {r: 2, A: 1, B: 2, N: 20}
          - {r: 3, A: 2, B: 3, N: 15}
          - {r: 5, A: 3, B: 4, N: 12}
        prompt: |
          A sequence has $a_0 = @{A}$, $a_1 = @{r * (A + B)}$ and
          $$a_n = @{2 * r}a_{n-1} - @{r^2}a_{n-2}$$
          If $a_@{N} = c \cdot @{r}^@{N}$, what is $c$?
        number:
          answer: A + B * N
          slips:
            - value: A + (r * (A + B) - A) * N
              why: The equation for $a_1$ includes a factor of @{r}.
            - value: A
              why: A repeated root needs a second term, with a factor of $n$.
        verify: near(answer * r^N, iterate(f(x) = [x[2], 2 * r * x[2] - r^2 * x[1]], [A, r * (A + B)], N)[1])
        steps:
          - title: Look at the characteristic roots
            text: |
              The polynomial is $(r - @{r})^2$. Its root is repeated, so $a_n = (A + Bn)@{r}^n$.
          - title: Fit the constants
            text: |
              The first value gives $A = @{A}$. The second gives $@{r}(@{A} + B) = @{r * (A + B)}$, so $B = @{B}$.
          - title: Evaluate the bracket
            text: |
              The factor in front of the power is $@{A} + @{B} \times @{N} = @{A + B * N}$.
        takeaway: A repeated root gives a power times a linear function of the index.
      - id: shifted-geometric
        title: A coefficient of a series
        skill: 4
        variants:
          - {c: 5, k: 2, r: 3, n: 5}
          - {c: 3, k: 3, r: 2, n: 8}
          - {c: 2, k: 4, r: 5, n: 7}
        prompt: |
          Find the coefficient of $x^@{n}$ in the series for
          $$\frac{@{c}x^@{k}}{1 + @{r}x}$$
        number:
          answer: c * (-r)^(n - k)
          slips:
            - value: c * r^(n - k)
              why: A plus sign in the denominator makes the ratio negative.
            - value: c * (-r)^n
              why: The numerator already supplies @{k} of the factors of $x$.
        verify: 'answer == iterate(f(y, j) = (j == k ? c : 0) - r * y, 0, n)'
        steps:
          - title: Expand the denominator as a geometric series
            text: |
              It is $1 - (-@{r}x)$, so the coefficient of $x^j$ is $(-@{r})^j$.
          - title: Allow for the shift
            text: |
              The numerator moves each term @{k} places, so we need $j = @{n - k}$.
          - title: Include the constant factor
            text: |
              The coefficient is $@{c}(-@{r})^@{n - k} = @{c * (-r)^(n - k)}$.
        takeaway: A power of the variable in the numerator delays the whole sequence.
      - id: product-of-series
        title: A product of two series
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 3, n: 18}
          - {a: 2, b: 5, n: 40}
          - {a: 3, b: 4, n: 24}
        prompt: |
          Find the coefficient of $x^@{n}$ in the series for
          $$\frac{1}{(1 - x^@{a})(1 - x^@{b})}$$
        number:
          answer: n / (a * b) + 1
          slips:
            - value: n / (a * b) - 1
              why: Either factor may contribute its constant term.
        verify: answer == countOf(f(j) = mod(n - a * j, b) == 0, 0, n / a)
        steps:
          - title: Expand each factor
            text: |
              One gives every power $x^{@{a}j}$ and the other gives every power $x^{@{b}k}$, each with coefficient 1.
          - title: Say what the coefficient counts
            text: |
              Exponents add in a product. So it counts the nonnegative solutions of $@{a}j + @{b}k = @{n}$.
          - title: List the solutions
            text: |
              Here $k$ must be a multiple of @{a}: @{a * (0:(n / (a * b)))}. That makes @{n / (a * b) + 1}.
        takeaway: Multiplying generating functions counts the ways to split a total between them.
  - id: rates-of-growth
    title: Rates of Growth
    cards:
      - title: What wins in the long run
        text: |
          We say that $f$ is $O(g)$ if $f(n) \le Cg(n)$ for some constant $C$ and all large $n$. If each is big-O of the other, $f$ is $\Theta(g)$.

          Any power of a logarithm loses to any positive power of $n$. Powers lose to growing exponentials, and those lose to $n!$.
      - title: The master theorem
        text: |
          Suppose that $T(n) = aT(n/b) + n^d$. Going down one level of the recursion multiplies the total work by $a/b^d$, so that ratio decides which levels matter most.

          | Case | Growth |
          |---|---|
          | $a < b^d$ | $n^d$ |
          | $a = b^d$ | $n^d\log n$ |
          | $a > b^d$ | $n^{\log_b a}$ |

          Merge sort has two halves and linear work, so it is in the middle case.
    problems:
      - id: rank-five-functions
        title: Ranking five functions
        skill: 5
        prompt: |
          Order these from the slowest growth to the fastest.
        order:
          - text: $(\log n)^5$
            why: A power of a logarithm loses to every positive power of $n$.
          - text: $100\sqrt{n}$
            why: The constant does not matter, and the exponent is only one half.
          - text: $n\log n$
            why: It is a little more than linear.
          - text: $n^{1.1}$
            why: The extra factor $n^{0.1}$ eventually beats a logarithm.
          - text: $1.01^n$
            why: Any base above 1 eventually beats every power.
        steps:
          - title: Sort the functions into families
            text: |
              Ignore constant factors. The power of a logarithm goes first, and the exponential goes last.
          - title: Order the rest by their power of the variable
            text: |
              The exponents are 0.5, 1 and 1.1.
          - title: Check that the logarithm cannot upset that order
            text: |
              Dividing $n\log n$ and $n^{1.1}$ by $n$ leaves $\log n$ and $n^{0.1}$, and the power wins.
        takeaway: Growth rates are about the long run, however slowly the winner starts.
      - id: simplify-the-growth
        title: Growth in disguise
        skill: 5
        kind: chain
        prompt: |
          Logarithms are in base 2. Match each function to its growth rate.
        match:
          - left: $\log(n^3)$
            right: $\Theta(\log n)$
            why: The exponent comes out as a constant factor.
          - left: $4^{\log n}$
            right: $\Theta(n^2)$
            why: It is the square of $2^{\log n}$.
          - left: $\log(n!)$
            right: $\Theta(n\log n)$
            why: It adds $n$ logarithms, and half of them are at least $\log(n/2)$.
          - left: $n + n/2 + n/4 + \dots + 1$
            right: $\Theta(n)$
            why: The sum stays below $2n$.
        steps:
          - title: Simplify with the laws of logarithms
            text: |
              We have $\log(n^3) = 3\log n$, and $4^{\log n} = (2^{\log n})^2 = n^2$.
          - title: Trap the factorial between two bounds
            text: |
              It lies between $(n/2)^{n/2}$ and $n^n$, and the logarithms of both grow like $n\log n$.
          - title: Sum the halving series
            text: |
              It lies between $n$ and $2n$, so the number of terms does not matter.
        takeaway: Simplify a function before judging its growth.
      - id: three-cases
        title: Four divide-and-conquer costs
        skill: 6
        prompt: |
          Each expression on the left equals $T(n)$. Match it to the growth of $T$.
        match:
          - left: $T(n/2) + 1$
            right: $\Theta(\log n)$
            why: Every level does the same constant work.
          - left: $3T(n/2) + n^2$
            right: $\Theta(n^2)$
            why: The work shrinks by a factor of 3/4 at each level.
          - left: $4T(n/2) + n^2$
            right: $\Theta(n^2\log n)$
            why: Each level does $n^2$ work in total.
          - left: $8T(n/2) + n^2$
            right: $\Theta(n^3)$
            why: The work doubles at each level, so the leaves dominate.
        steps:
          - title: Compare the number of pieces with how much each one's work shrinks
            text: |
              Halving the size divides $n^2$ by 4. Against that, 3 pieces are fewer, 4 are equal and 8 are more.
          - title: Read off the three cases
            text: |
              They give $n^2$, then $n^2\log n$, and then a power with exponent $\log_2 8 = 3$.
          - title: Treat constant work as a zeroth power
            text: |
              One piece equals $2^0$, so the first recurrence is balanced, and grows like $\log n$.
        takeaway: Decide whether the work per level shrinks, stays level or grows.
      - id: exponent-of-an-algorithm
        title: The exponent of a running time
        skill: 6
        variants:
          - {a: 3, b: 2}
          - {a: 5, b: 3}
          - {a: 7, b: 4}
        prompt: |
          An algorithm makes @{a} recursive calls on inputs of size $n/@{b}$, and does linear extra work. Its time is $\Theta(n^p)$. Find $p$.
        number:
          answer: log(a, b)
          decimals: 2
          slips:
            - value: log(b, a)
              why: The base of the logarithm is the factor by which the size shrinks.
            - value: a / b
              why: That is the ratio of work between levels, not the exponent.
        verify: near(a * (1 / b)^answer, 1)
        steps:
          - title: Write the recurrence
            text: |
              It is $T(n) = @{a}T(n/@{b}) + cn$.
          - title: Decide which case applies
            text: |
              Since $@{a} > @{b}$, each level does more work than the one above, and the leaves dominate.
          - title: Count the leaves
            text: |
              There are $n^p$ of them, where
              $$p = \frac{\ln @{a}}{\ln @{b}} \approx @{fix(log(a, b), 2)}$$
        takeaway: When the leaves dominate, the extra work does not affect the exponent.
      - id: most-subproblems
        title: Beating a rival algorithm
        skill: 6
        kind: chain
        variants:
          - {c: 6, b: 2, k: 2}
          - {c: 5, b: 2, k: 3}
          - {c: 11, b: 3, k: 2}
        prompt: |
          A rival algorithm takes time $R(n)$, and yours takes $T(n)$.
          $$R(n) = @{c}R(n/@{b}) + n^2$$
          $$T(n) = aT(n/@{b^k}) + n^2$$
          What is the largest integer $a$ for which $T$ has a strictly lower growth rate than $R$?
        number:
          answer: c^k - 1
          slips:
            - value: c^k
              why: That gives exactly the same exponent, so it only ties.
            - value: b^(2 * k)
              why: That is where your cost stops being close to quadratic, but the rival is slower than that.
        verify: log(answer, b^k) < log(c, b) - 1e-9 and log(answer + 1, b^k) > log(c, b) - 1e-9
        steps:
          - title: Solve the rival's recurrence
            text: |
              Since $@{c} > @{b}^2$, its exponent is $\log_@{b} @{c}$, which is above 2.
          - title: Write that exponent in your base
            text: |
              Raising both the base and the argument to the power @{k} keeps a logarithm the same, so it is $\log_@{b^k} @{c^k}$.
          - title: Stay below it
            text: |
              For large $a$, your exponent is $\log_@{b^k} a$. So you need $a < @{c^k}$, and the largest choice is @{c^k - 1}.
        takeaway: Put two exponents in the same base to compare them.
