skills:
  - Follow a recursive rule
  - Read and evaluate sigma notation
  - Find terms of arithmetic sequences
  - Sum arithmetic series
  - Find terms of geometric sequences
  - Sum finite geometric series
lessons:
  - id: rules-and-sums
    title: Rules and Sums
    cards:
      - title: Each term from the last
        text: |
          A **sequence** is a numbered list, and $a_n$ is its term in position $n$. A **recursive rule** gives a starting value and says how to get each term from earlier ones.

          If $a_1 = 10$ and $a_n = a_{n-1} + n$, then $a_2 = 12$ and $a_3 = 15$. Keep the position and the value apart.
      - title: Sigma means add
        text: |
          The sign $\sum$ says to evaluate a formula at every integer from its lower limit to its upper one, both included, and add the results.
          $$\sum_{k=1}^{3} 10k = 10 + 20 + 30$$
          The number of terms is the upper limit minus the lower limit, plus one.
    problems:
      - id: fourth-by-recursion
        title: A term from a recursive rule
        skill: 1
        variants:
          - {s: 5, m: 2, c: 3}
          - {s: 3, m: 3, c: 4}
          - {s: 7, m: 2, c: 1}
        let:
          u: m * s - c
          v: m * u - c
          w: m * v - c
        prompt: |
          A sequence has $a_1 = @{s}$ and $a_n = @{m}a_{n-1} - @{c}$. What is $a_4$?
        number:
          answer: w
          slips:
            - value: m * w - c
              why: That applies the rule four times. The first term is already given, so three are enough.
            - value: 3 * m - c
              why: That puts in the position 3, in place of the third term's value.
        verify: near(answer, c / (m - 1) + (s - c / (m - 1)) * m^3)
        steps:
          - title: Feed the first term into the rule
            text: |
              The symbol $a_{n-1}$ means the term just before.
              $$a_2 = @{m}(@{s}) - @{c} = @{u}$$
          - title: Use that result as the next input
            text: |
              A recursive rule cannot skip ahead.
              $$a_3 = @{m}(@{u}) - @{c} = @{v}$$
          - title: Stop at the position asked for
            text: |
              One more step reaches it.
              $$a_4 = @{m}(@{v}) - @{c} = @{w}$$
        takeaway: A recursive rule takes the previous value as its input, not the previous position.
      - id: limits-matter
        title: Four short sums
        skill: 2
        prompt: |
          Match each sum to its value.
        match:
          - left: $\sum_{k=1}^{4} k$
            right: '10'
            why: It adds 1, 2, 3 and 4.
          - left: $\sum_{k=1}^{4} 3$
            right: '12'
            why: The constant is added once for each of four values of $k$.
          - left: $\sum_{k=0}^{3} 2^k$
            right: '15'
            why: It starts with $2^0$, which is 1.
          - left: $\sum_{k=2}^{3} k^2$
            right: '13'
            why: Only the squares of 2 and 3 are included.
        steps:
          - title: List the values that each index takes
            text: |
              From 1 to 4, or from 0 to 3, there are four. From 2 to 3 there are only two.
          - title: Write out the sums whose terms change
            text: |
              Put each index into its formula.
              $$\begin{aligned} 1 + 2 + 3 + 4 &= 10 \\ 1 + 2 + 4 + 8 &= 15 \\ 4 + 9 &= 13 \end{aligned}$$
          - title: Handle the formula with no index in it
            text: |
              It gives the same term every time: $3 + 3 + 3 + 3 = 12$.
        takeaway: Write a short sigma sum out in full, with one term for each value of the index.
      - id: alternating-sum
        title: A sum with changing signs
        skill: 2
        variants:
          - {p: 2}
          - {p: 3}
          - {p: 4}
        let:
          v: map(p:(p + 3), f(k) = (-1)^k * k^2)
        prompt: |
          Evaluate this sum.
          $$\sum_{k=@{p}}^{@{p + 3}} (-1)^k k^2$$
        number:
          answer: sum(v)
          slips:
            - value: -sum(v)
              why: That makes the odd positions positive. An odd power of $-1$ is negative.
            - value: sum(abs(v))
              why: That ignores the factor that flips the signs.
        verify: answer == (-1)^(p + 1) * (4 * p + 6)
        steps:
          - title: Find the size of each term
            text: |
              The index runs from @{p} to @{p + 3}, and its squares are @{abs(v)}.
          - title: Attach the signs
            text: |
              The power of $-1$ is positive for an even index and negative for an odd one. The terms are @{v}.
          - title: Add them
            text: |
              Neighbors partly cancel.
              $$@{v[1]} @{signed(v[2])} @{signed(v[3])} @{signed(v[4])} = @{sum(v)}$$
        takeaway: A power of negative one makes the terms of a sum alternate in sign.
      - id: stocked-pond
        title: A rule for a stocked pond
        skill: 1
        kind: chain
        variants:
          - {p: 20, c: 50}
          - {p: 30, c: 80}
        prompt: |
          Each year a pond loses @{p}% of its fish, and **then** @{c} are added. Which rule gives the number $a_n$ just after the fish are added in year $n$?
        choice:
          right: $a_n = @{1 - p / 100}a_{n-1} + @{c}$
          wrong:
            - text: $a_n = @{p / 100}a_{n-1} + @{c}$
              why: That keeps the fish that were lost, not those that remain.
            - text: $a_n = @{1 - p / 100}(a_{n-1} + @{c})$
              why: That adds the new fish before the loss.
            - text: $a_n = @{1 - p / 100}a_{n-1} + @{c}n$
              why: That adds more fish each year than the year before.
        steps:
          - title: Start from last year's count
            text: |
              That is $a_{n-1}$, and it already includes all the earlier stocking.
          - title: Apply the first event
            text: |
              Losing @{p}% leaves @{100 - p}%, which is $@{1 - p / 100}a_{n-1}$.
          - title: Apply the second event to the result
            text: |
              The new fish arrive after the loss, so all @{c} are added: $a_n = @{1 - p / 100}a_{n-1} + @{c}$.
        takeaway: Build a recursive rule by applying one period's events in the order they happen.
      - id: recover-the-start
        title: Running a two-term rule backward
        skill: 1
        kind: chain
        variants:
          - {D: 13, E: 21}
          - {D: 18, E: 29}
          - {D: 11, E: 20}
        prompt: |
          In a sequence, $a_n = a_{n-1} + a_{n-2}$ for $n \ge 3$. If $a_4 = @{D}$ and $a_5 = @{E}$, what is $a_1$?
        number:
          answer: 2 * E - 3 * D
          slips:
            - value: 2 * D - E
              why: That is $a_2$, one step short.
        verify: b = (D - answer) / 2; near(2 * answer + 3 * b, E)
        steps:
          - title: Rearrange the rule for its earliest term
            text: |
              Each term is the difference of the two that follow it.
              $$a_3 = @{E} - @{D} = @{E - D}$$
          - title: Step back again
            text: |
              Now use the fourth and third terms.
              $$a_2 = @{D} - @{E - D} = @{2 * D - E}$$
          - title: Reach the start
            text: |
              The third and second terms give it.
              $$a_1 = @{E - D} - @{2 * D - E} = @{2 * E - 3 * D}$$
        takeaway: Solve a recursive rule for the earlier term to run it in reverse.
  - id: equal-steps
    title: Equal Steps
    cards:
      - title: Count the steps
        text: |
          An **arithmetic** sequence adds the same **common difference** $d$ at each step. Getting from the first term to term $n$ takes $n - 1$ steps.
          $$a_n = a_1 + (n - 1)d$$
          In the same way, the steps between any two terms are the difference of their positions.
      - title: Average the ends
        text: |
          Evenly spaced numbers balance around their middle, so their mean is the mean of the first and the last. Multiply that by the number of terms to get their sum.

          For the numbers from 1 to 100, that gives
          $$100 \times \frac{1 + 100}{2} = 5050$$
    problems:
      - id: distant-term
        title: A term far down the list
        skill: 3
        variants:
          - {a: 7, d: 4, n: 30}
          - {a: 50, d: -3, n: 25}
          - {a: -8, d: 6, n: 41}
        prompt: |
          An arithmetic sequence begins @{[a, a + d, a + 2 * d]}. What is its @{ordinal(n)} term?
        number:
          answer: a + (n - 1) * d
          slips:
            - value: a + n * d
              why: That takes @{n} steps, which reaches the term after the one wanted.
        verify: answer == iterate(f(x) = x + d, a + 2 * d, n - 3)
        steps:
          - title: Find the size of a step
            text: |
              Subtract a term from the one after it: $@{a + d} - @{par(a)} = @{d}$.
          - title: Count the steps needed
            text: |
              The first term takes none, so this one takes $@{n} - 1 = @{n - 1}$.
          - title: Take them all at once
            text: |
              Add the total change to the first term.
              $$@{a} + @{n - 1}(@{d}) = @{a + (n - 1) * d}$$
        takeaway: There is one step fewer than there are terms.
      - id: first-from-two-terms
        title: The first term from two later ones
        skill: 3
        kind: chain
        variants:
          - {p: 5, A: 23, q: 12, B: 58}
          - {p: 4, A: 30, q: 10, B: 6}
          - {p: 7, A: 11, q: 15, B: 35}
        let:
          d: (B - A) / (q - p)
        prompt: |
          In an arithmetic sequence, $a_@{p} = @{A}$ and $a_@{q} = @{B}$. What is $a_1$?
        choice:
          right: {value: A - (p - 1) * d}
          wrong:
            - value: A - p * d
              why: That goes back one step too many, to position zero.
            - value: A + (p - 1) * d
              why: That moves forward along the sequence, not back.
            - value: d
              why: That is the common difference.
        verify: near((A - answer) / (p - 1), (B - answer) / (q - 1))
        steps:
          - title: Compare the two known terms
            text: |
              They are $@{q} - @{p} = @{q - p}$ steps apart, and the value changes by @{B - A}.
          - title: Share the change among the steps
            text: |
              Every step is the same size.
              $$d = \frac{@{B - A}}{@{q - p}} = @{d}$$
          - title: Walk back to the beginning
            text: |
              Undo @{p - 1} steps from position @{p}.
              $$a_1 = @{A} - @{p - 1}(@{d}) = @{A - (p - 1) * d}$$
        takeaway: Any two terms give the common difference, as the change in value over the change in position.
      - id: theater-seats
        title: Seats in a widening theater
        skill: 4
        variants:
          - {a: 18, d: 2, n: 20}
          - {a: 12, d: 3, n: 15}
          - {a: 20, d: 4, n: 12}
        let:
          L: a + (n - 1) * d
        prompt: |
          A theater has @{n} rows. The first has @{a} seats, and each of the others has @{d} more than the row in front. How many seats are there in all?
        number:
          answer: n * (a + L) / 2
          slips:
            - value: L
              why: That is the last row alone.
            - value: n * (a + L + d) / 2
              why: That gives the last row @{n} increases, and it has only @{n - 1}.
        verify: answer == sumOf(f(k) = a + k * d, 0, n - 1)
        steps:
          - title: Find the size of the last row
            text: |
              It is @{n - 1} steps behind the first.
              $$@{a} + @{n - 1}(@{d}) = @{L}$$
          - title: Find the average row
            text: |
              The sizes are evenly spaced, so average the ends.
              $$\frac{@{a} + @{L}}{2} = @{(a + L) / 2}$$
          - title: Multiply by the number of rows
            text: |
              There are $@{n} \times @{(a + L) / 2} = @{n * (a + L) / 2}$ seats.
        takeaway: An arithmetic sum is the number of terms times the average of the first and last.
      - id: sum-of-multiples
        title: Adding the multiples in a range
        skill: 4
        kind: chain
        variants:
          - {d: 7, lo: 20, hi: 100}
          - {d: 6, lo: 50, hi: 200}
          - {d: 9, lo: 30, hi: 150}
        let:
          a: d * ceil(lo / d)
          L: d * floor(hi / d)
          n: (L - a) / d + 1
        prompt: |
          What is the sum of all the multiples of @{d} between @{lo} and @{hi}?
        number:
          answer: n * (a + L) / 2
          slips:
            - value: (n - 1) * (a + L) / 2
              why: That counts the gaps between the multiples, which is one fewer than the multiples.
        verify: answer == sum(filter(lo:hi, f(x) = mod(x, d) == 0))
        steps:
          - title: Find the first and last terms
            text: |
              They are $@{d} \times @{a / d} = @{a}$ and $@{d} \times @{L / d} = @{L}$.
          - title: Count the terms
            text: |
              Count the steps between them, and add one for the first term.
              $$\frac{@{L} - @{a}}{@{d}} + 1 = @{n}$$
          - title: Use the average of the ends
            text: |
              The multiples form an arithmetic sequence.
              $$@{n} \times \frac{@{a} + @{L}}{2} = @{n * (a + L) / 2}$$
        takeaway: When the number of terms is not given, count the steps and add one.
      - id: why-the-sum-works
        title: Deriving the arithmetic sum
        skill: 4
        prompt: |
          Order this argument that $S = 1 + 2 + \cdots + n$ equals $n(n + 1)/2$.
        order:
          - text: Write the sum backward beneath itself
            why: Everything else uses these two rows.
          - text: Each column adds up to $n + 1$
            why: The columns exist only once the second row is written.
          - text: The two rows total $n(n + 1)$
            why: This multiplies the value of a column by their number.
          - text: One row is half of that total
            why: The halving needs the total of both rows.
        steps:
          - title: Pair small terms with large ones
            text: |
              Reversing the order puts $n$ under 1, then $n - 1$ under 2, and so on.
          - title: See why the pairs are equal
            text: |
              Moving one column along adds 1 above and removes 1 below, so all $n$ columns make $n + 1$.
          - title: Correct for the second copy
            text: |
              We have shown that $2S = n(n + 1)$, and dividing by 2 gives $S$.
        takeaway: An arithmetic series added to its reverse has all its terms equal.
  - id: equal-ratios
    title: Equal Ratios
    cards:
      - title: Multiply at each step
        text: |
          A **geometric** sequence multiplies by the same **common ratio** $r$ at each step. Find it by dividing any term by the one before.
          $$a_n = a_1 r^{n-1}$$
          The exponent counts steps, so terms that are four positions apart differ by a factor of $r^4$.
      - title: Summing a geometric series
        text: |
          Multiplying a geometric sum by $r$ shifts its terms along by one place. Subtracting the original then cancels all but two terms, and leads to the sum of $n$ terms for any $r \ne 1$.
          $$S_n = a_1\,\frac{r^n - 1}{r - 1}$$
          With a first term of 1, a ratio of 10 and three terms, it gives $1 + 10 + 100 = 999/9$.
    problems:
      - id: alternating-geometric
        title: A term with a negative ratio
        skill: 5
        variants:
          - {a: 3, r: -2, n: 8}
          - {a: 2, r: -3, n: 5}
          - {a: 5, r: -2, n: 7}
        prompt: |
          A geometric sequence begins @{[a, a * r, a * r^2]}. What is its @{ordinal(n)} term?
        choice:
          right: {value: a * r^(n - 1)}
          wrong:
            - value: a * r^n
              why: That multiplies @{n} times, and reaches the next term.
            - value: -a * r^(n - 1)
              why: The size is right, but the terms in odd positions are the positive ones.
            - value: a * r * (n - 1)
              why: That multiplies the ratio by the number of steps, in place of raising it to that power.
        verify: answer == iterate(f(x) = x * r, a * r^2, n - 3)
        steps:
          - title: Find the multiplier
            text: |
              Divide the second term by the first: $@{a * r} \div @{a} = @{r}$.
          - title: Combine all the steps
            text: |
              There are @{n - 1} of them, and the sign is part of the base.
              $$(@{r})^@{n - 1} = @{r^(n - 1)}$$
          - title: Apply the result to the first term
            text: |
              The term is $@{a} \times @{par(r^(n - 1))} = @{a * r^(n - 1)}$.
        takeaway: Raise the ratio, with its sign, to one less than the position.
      - id: kind-of-pattern
        title: Recognizing a sequence's rule
        skill: 5
        prompt: |
          Each sequence is arithmetic or geometric. Match it to its next term.
        match:
          - left: 4, 12, 36
            right: '108'
            why: Its ratio is 3.
          - left: 4, 12, 20
            right: '28'
            why: Its difference is 8.
          - left: 36, 24, 16
            right: $\frac{32}{3}$
            why: Its ratio is two thirds.
          - left: 36, 24, 12
            right: '0'
            why: It drops by 12 each time.
        steps:
          - title: Test for equal differences
            text: |
              The list 4, 12, 20 rises by 8 twice, and 36, 24, 12 falls by 12 twice. They continue to 28 and 0.
          - title: Test the others for equal ratios
            text: |
              Both pass.
              $$\frac{12}{4} = \frac{36}{12}, \quad \frac{24}{36} = \frac{16}{24}$$
          - title: Multiply once more
            text: |
              They continue to $36 \times 3 = 108$ and $16 \times \tfrac23 = \tfrac{32}{3}$.
        takeaway: It takes three terms to tell an arithmetic sequence from a geometric one.
      - id: ratio-from-two-terms
        title: Continuing from two separated terms
        skill: 5
        kind: chain
        variants:
          - {A: 6, B: 162}
          - {A: 80, B: 10}
          - {A: 16, B: 54}
        let:
          r: round(cbrt(B / A), 6)
        prompt: |
          A geometric sequence of real numbers has $a_2 = @{A}$ and $a_5 = @{B}$. What is $a_6$?
        number:
          answer: B * r
          slips:
            - value: B + (B - A) / 3
              why: That uses equal differences, as in an arithmetic sequence.
            - value: B * B / A
              why: That takes the factor for three steps as the ratio for one.
        verify: near((answer / B)^3 * A, B)
        steps:
          - title: Find the factor between the known terms
            text: |
              They are three steps apart.
              $$r^3 = \frac{@{B}}{@{A}} = @{frac(B, A)}$$
          - title: Reduce it to one step
            text: |
              A real cube root has only one value, so $r = @{frac(r)}$.
          - title: Go one step past the later term
            text: |
              There is no need to find the first term.
              $$a_6 = @{B} \times @{frac(r)} = @{B * r}$$
        takeaway: Dividing two terms gives the ratio raised to the number of steps between them.
      - id: spreading-message
        title: Everyone reached by a message
        skill: 6
        variants:
          - {a: 4, r: 3, n: 6}
          - {a: 5, r: 4, n: 5}
          - {a: 2, r: 3, n: 7}
        prompt: |
          On day 1, a message reaches @{a} people. On each later day, it reaches @{r} times as many new people as on the day before. How many has it reached in all by the end of day @{n}?
        number:
          answer: a * (r^n - 1) / (r - 1)
          slips:
            - value: a * r^(n - 1)
              why: That counts only the people reached on the last day.
            - value: a * (r^(n - 1) - 1) / (r - 1)
              why: The sum formula takes the number of terms as its exponent, so this is a day short.
        verify: answer == sumOf(f(k) = a * r^k, 0, n - 1)
        steps:
          - title: Decide between a term and a sum
            text: |
              "In all" adds the daily numbers. They form a geometric series with @{n} terms, starting at @{a} with ratio @{r}.
          - title: Raise the ratio to the number of terms
            text: |
              The formula needs $@{r}^@{n} = @{r^n}$.
          - title: Evaluate the sum
            text: |
              Subtract 1 before dividing.
              $$@{a} \times \frac{@{r^n} - 1}{@{r} - 1} = @{a * (r^n - 1) / (r - 1)}$$
        takeaway: A term uses the number of steps as its exponent, but a sum uses the number of terms.
      - id: bouncing-ball
        title: The distance a bouncing ball travels
        skill: 6
        kind: chain
        variants:
          - {H: 16, r: 0.5, n: 6}
          - {H: 25, r: 0.6, n: 4}
          - {H: 32, r: 0.75, n: 5}
        let:
          S: H * r * (1 - r^(n - 1)) / (1 - r)
        prompt: |
          A ball is dropped from @{H} ft. Each bounce rises to @{pct(r)} of the height before. How far has it traveled, up and down, when it hits the ground for the @{ordinal(n)} time?
        number:
          answer: H + 2 * S
          unit: ft
          slips:
            - value: H + S
              why: That counts the falls but not the rises.
            - value: 2 * (H + S)
              why: That doubles the first drop too, but the ball never rose to that height.
        verify: near(answer, sumOf(f(k) = H * r^k, 0, n - 1) + sumOf(f(k) = H * r^k, 1, n - 1))
        steps:
          - title: Separate the drop from the bounces
            text: |
              The drop of @{H} ft ends with the first hit. Each of the next @{n - 1} hits ends one full bounce, and the first bounce is @{H * r} ft high.
          - title: Add the bounce heights
            text: |
              They form a geometric series.
              $$@{H * r} \times \frac{1 - @{r}^@{n - 1}}{1 - @{r}} = @{S}$$
          - title: Count each bounce in both directions
            text: |
              The ball goes up and comes down again.
              $$@{H} + 2(@{S}) = @{H + 2 * S}\ \text{ft}$$
        takeaway: Set aside any term that breaks the pattern before using a sum formula.
