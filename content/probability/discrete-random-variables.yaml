skills:
  - Build a probability mass function
  - Find an expectation and a variance
  - Use the binomial distribution
  - Model the wait for a success
  - Use the hypergeometric distribution
  - Use the Poisson distribution
lessons:
  - id: mass-and-moments
    title: Mass, Mean and Spread
    cards:
      - title: A number for each outcome
        text: |
          A **random variable** attaches a number to every outcome. Its **probability mass function**, or PMF, lists each possible value with its probability.

          To build one, group the outcomes by value. The number of heads in two fair tosses is 0, 1 or 2, with probabilities $1/4$, $1/2$ and $1/4$. They must total 1.
      - title: Expectation and variance
        text: |
          The **expectation** $E[X]$ adds each value times its probability. To get $E[X^2]$, square the values and keep the same probabilities.
          $$\operatorname{Var}(X) = E[X^2] - (E[X])^2$$
          Adding a constant moves the mean and leaves the variance alone. Multiplying by $a$ multiplies the mean by $a$, and the variance by $a^2$.
    problems:
      - id: gap-between-dice
        title: The gap between two dice
        skill: 1
        prompt: |
          Two fair four-sided dice, numbered 1 to 4, are rolled. $X$ is the absolute difference of the results. Match each value to its probability.
        match:
          - left: $P(X = 0)$
            right: $1/4$
            why: There are 4 doubles.
          - left: $P(X = 1)$
            right: $3/8$
            why: Three neighboring pairs each come in two orders.
          - left: $P(X = 3)$
            right: $1/8$
            why: Only 1 and 4 are that far apart, in either order.
          - left: $P(X = 4)$
            right: '0'
            why: No two faces differ by that much.
        steps:
          - title: List equally likely outcomes
            text: |
              There are 16 ordered pairs.
          - title: Group them by their gap
            text: |
              Gaps of 0, 1, 2 and 3 come from 4, 6, 4 and 2 pairs. That accounts for all 16, leaving none for a gap of 4.
          - title: Turn the counts into probabilities
            text: |
              Dividing by 16 gives $1/4$, $3/8$, $1/4$ and $1/8$.
        takeaway: The probability of a value collects every outcome that produces it.
      - id: smaller-ticket
        title: The smaller of two tickets
        skill: 1
        kind: chain
        variants:
          - {n: 6}
          - {n: 8}
          - {n: 10}
        let:
          T: n * (n - 1) / 2
        prompt: |
          Two different tickets are drawn at random from those numbered 1 to @{n}. For $k$ from 1 to @{n - 1}, what is the probability that the smaller number is $k$?
        choice:
          show: '$(@{it[1]} - k)/@{it[2]}$'
          right: {value: '[n, T]'}
          wrong:
            - value: '[n, 2 * T]'
              why: That counts the total with order, but the favorable pairs without it.
            - value: '[n + 1, T]'
              why: That lets the other ticket equal $k$.
            - value: '[n, n^2]'
              why: That total is for ordered draws with replacement.
        verify: near(sumOf(f(k) = (answer[1] - k) / answer[2], 1, n - 1), 1)
        steps:
          - title: Count the possible pairs
            text: |
              Ignoring order, there are $\binom{@{n}}{2} = @{T}$.
          - title: Count those with a given minimum
            text: |
              One ticket is $k$, and the other is any of the $@{n} - k$ larger numbers.
          - title: Write the formula and check its total
            text: |
              The PMF is $(@{n} - k)/@{T}$. The numerators run from @{n - 1} down to 1, and do add up to @{T}.
        takeaway: Check a proposed PMF by adding it up.
      - id: fair-price
        title: A prize wheel
        skill: 2
        variants:
          - {big: 50, small: 5, p: 0.02, q: 0.3, cost: 4}
          - {big: 100, small: 10, p: 0.01, q: 0.15, cost: 3}
          - {big: 20, small: 4, p: 0.1, q: 0.25, cost: 5}
        let:
          m: big * p + small * q
        prompt: |
          You pay \$@{cost} to spin a wheel. It awards \$@{big} with probability @{p}, \$@{small} with probability @{q}, and otherwise nothing. The fee is never returned. What is your expected **loss** per spin?
        number:
          answer: cost - m
          decimals: 2
          unit: $
          slips:
            - value: m
              why: That is the expected prize.
        verify: near(-answer, (big - cost) * p + (small - cost) * q - cost * (1 - p - q))
        steps:
          - title: Weight each prize by its chance
            text: |
              The two prizes contribute @{money(big * p)} and @{money(small * q)}.
          - title: Add the contributions
            text: |
              The expected prize is @{money(m)}, though no single spin pays that.
          - title: Include the certain cost
            text: |
              You pay it whatever happens, so you lose @{money(cost - m)} on average.
        takeaway: A fixed cost can be subtracted after taking the expectation.
      - id: variance-from-a-table
        title: Spread from a table
        skill: 2
        variants:
          - {v: [0, 1, 4], p: [0.5, 0.3, 0.2]}
          - {v: [-2, 1, 3], p: [0.2, 0.5, 0.3]}
          - {v: [1, 2, 6], p: [0.4, 0.5, 0.1]}
        let:
          m: dot(v, p)
          s: dot(v.^2, p)
        prompt: |
          Find the variance of this random variable.

          | Value | Probability |
          |---|---|
          | @{v[1]} | @{p[1]} |
          | @{v[2]} | @{p[2]} |
          | @{v[3]} | @{p[3]} |
        number:
          answer: round(s - m^2, 6)
          slips:
            - value: s
              why: The square of the mean has not been subtracted.
        verify: near(answer, dot((v - dot(v, p)).^2, p))
        steps:
          - title: Find the mean
            text: |
              Multiply across each row and add.
              $$@{v[1] * p[1]} + @{v[2] * p[2]} + @{v[3] * p[3]} = @{m}$$
          - title: Find the mean of the square
            text: |
              Square the values, but not the probabilities.
              $$@{v[1]^2 * p[1]} + @{v[2]^2 * p[2]} + @{v[3]^2 * p[3]} = @{s}$$
          - title: Subtract the square of the mean
            text: |
              The variance is $@{s} - @{m}^2 = @{s - m^2}$.
        takeaway: Variance is the mean of the square minus the square of the mean.
      - id: expected-squared-miss
        title: A penalty for missing a target
        skill: 2
        kind: chain
        variants:
          - {m: 7, sd: 2, t: 10}
          - {m: 12, sd: 3, t: 8}
          - {m: 5, sd: 4, t: 7}
        prompt: |
          A count $X$ has mean @{m} and standard deviation @{sd}. You pay a penalty of $(X - @{t})^2$ points. What is the expected penalty?
        number:
          answer: sd^2 + m^2 - 2 * t * m + t^2
          slips:
            - value: (m - t)^2
              why: That is the penalty at the mean, which ignores the spread.
        verify: answer == ((m - sd - t)^2 + (m + sd - t)^2) / 2
        steps:
          - title: Expand the penalty
            text: |
              Expectation passes through sums, so we need $E[X^2] - @{2 * t}E[X] + @{t^2}$.
          - title: Recover the mean of the square
            text: |
              It is the variance plus the squared mean: $@{sd^2} + @{m^2} = @{sd^2 + m^2}$.
          - title: Substitute
            text: |
              The result is $@{sd^2 + m^2} - @{2 * t * m} + @{t^2} = @{sd^2 + (m - t)^2}$.
        takeaway: The mean of a curved function is usually not that function of the mean.
  - id: repeated-trials
    title: Repeated Trials
    cards:
      - title: Counting successes
        text: |
          In $n$ independent trials that each succeed with probability $p$, the number of successes is **binomial**.
          $$P(k) = \binom{n}{k}p^k(1 - p)^{n-k}$$
          The powers give the chance of one particular sequence, and the coefficient counts such sequences. The mean is $np$, and the variance is $np(1 - p)$.
      - title: Counting trials instead
        text: |
          The trial on which the first success comes is **geometric**. It is $k$ with probability $(1 - p)^{k-1}p$, and it is later than $k$ when the first $k$ trials all fail.

          The trial that brings success number $r$ is **negative binomial**. That trial must succeed, and the earlier ones must hold exactly $r - 1$ successes.
    problems:
      - id: exact-free-throws
        title: Free throws
        skill: 3
        variants:
          - {n: 6, k: 4, p: 0.7}
          - {n: 5, k: 2, p: 0.6}
          - {n: 7, k: 5, p: 0.8}
        let:
          one: p^k * (1 - p)^(n - k)
        prompt: |
          A player makes each free throw independently with probability @{p}. What is the probability of making exactly @{k} out of @{n}?
        number:
          answer: combinations(n, k) * one
          decimals: 3
          slips:
            - value: one
              why: That is the chance of one particular order of makes and misses.
        run:
          python: |
            f = lambda n, k: float(k == 0) if n == 0 else @{p} * f(n - 1, k - 1) + (1 - @{p}) * f(n - 1, k)
            print(f(@{n}, @{k}))
        steps:
          - title: Find the chance of one such sequence
            text: |
              The misses count as well as the makes.
              $$@{p}^@{k} \times @{1 - p}^@{n - k} \approx @{sig(one, 4)}$$
          - title: Count the sequences
            text: |
              The makes can be placed in $\binom{@{n}}{@{k}} = @{combinations(n, k)}$ ways.
          - title: Add over the sequences
            text: |
              They are equally likely, so the total is $@{combinations(n, k)} \times @{sig(one, 4)} \approx @{fix(combinations(n, k) * one, 3)}$.
        takeaway: A binomial probability is the chance of one sequence times the number of sequences.
      - id: overbooked-shuttle
        title: An overbooked shuttle
        skill: 3
        kind: chain
        variants:
          - {n: 10, p: 0.8}
          - {n: 14, p: 0.75}
          - {n: 8, p: 0.7}
        let:
          u: p^n
          v: n * p^(n - 1) * (1 - p)
        prompt: |
          A shuttle with @{n - 2} seats takes @{n} bookings. Each person shows up independently with probability @{p}. What is the probability that everyone who shows up gets a seat?
        number:
          answer: 1 - u - v
          decimals: 3
          slips:
            - value: 1 - u
              why: The shuttle is also short of seats when just one person stays away.
            - value: u + v
              why: That is the chance that someone is left behind.
        verify: near(answer, binomialCdf(n - 2, n, p))
        steps:
          - title: List the few cases that go wrong
            text: |
              The seats run out only if @{n - 1} or @{n} people come.
          - title: Find their binomial probabilities
            text: |
              In the first case, any one person may be the absent one.
              $$\begin{aligned} @{n}(@{p})^@{n - 1}(@{1 - p}) &\approx @{fix(v, 4)} \\ @{p}^@{n} &\approx @{fix(u, 4)} \end{aligned}$$
          - title: Remove them from the total
            text: |
              That leaves about @{fix(1 - u - v, 3)}.
        takeaway: Add up whichever tail of a distribution has fewer terms.
      - id: waiting-expressions
        title: Waiting for a connection
        skill: 4
        variants:
          - {p: 0.2}
          - {p: 0.3}
        prompt: |
          Each try to connect succeeds independently with probability @{p}. Match each statement about the first success to its probability.
        match:
          - left: It is on try 5
            right: $@{1 - p}^4 \times @{p}$
            why: Four failures are followed by a success.
          - left: It is after try 5
            right: $@{1 - p}^5$
            why: The first five tries all fail.
          - left: It is on try 5 or later
            right: $@{1 - p}^4$
            why: Only the first four have to fail.
          - left: It is on try 5 or earlier
            right: $1 - @{1 - p}^5$
            why: This is the opposite of five failures.
        steps:
          - title: Ask how many failures each event forces
            text: |
              "After try 5" forces five, and "on try 5 or later" forces four. Each failure brings a factor of @{1 - p}.
          - title: Add a success only where its position is fixed
            text: |
              "On try 5" is the only event that needs the factor @{p}.
          - title: Use a complement for the early wait
            text: |
              "On try 5 or earlier" is everything except "after try 5".
        takeaway: A geometric tail needs no sum, since it is just a run of failures.
      - id: third-sale
        title: The call that makes the target
        skill: 4
        variants:
          - {n: 7, p: 0.4}
          - {n: 6, p: 0.3}
          - {n: 5, p: 0.6}
        let:
          b: combinations(n - 1, 2) * p^2 * (1 - p)^(n - 3)
        prompt: |
          Each sales call succeeds independently with probability @{p}. What is the probability that the third sale comes on call number @{n}?
        number:
          answer: b * p
          decimals: 3
          slips:
            - value: binomialPmf(3, n, p)
              why: That allows all three sales to come before the last call.
        verify: near(answer, binomialCdf(2, n - 1, p) - binomialCdf(2, n, p))
        steps:
          - title: Split off the final call
            text: |
              It must be a sale, and the @{n - 1} calls before it must hold exactly two.
          - title: Handle the earlier calls as a binomial
            text: |
              Those two sales can fall in @{combinations(n - 1, 2)} ways.
              $$@{combinations(n - 1, 2)}(@{p})^2(@{1 - p})^@{n - 3} \approx @{fix(b, 4)}$$
          - title: Attach the final sale
            text: |
              Multiplying by @{p} gives about @{fix(b * p, 3)}.
        takeaway: In a waiting problem the last trial is fixed, and only the earlier ones can be rearranged.
      - id: first-to-hit
        title: Taking turns at a target
        skill: 4
        kind: chain
        variants:
          - {a: 0.3, b: 0.5}
          - {a: 0.4, b: 0.4}
          - {a: 0.2, b: 0.6}
        let:
          r: (1 - a) * (1 - b)
        prompt: |
          Two archers take turns until one hits. The first hits with probability @{a} and the second with probability @{b}, independently on each shot. What is the probability that the first archer wins?
        number:
          answer: a / (1 - r)
          decimals: 3
          slips:
            - value: a / (a + b)
              why: That ignores the advantage of shooting first.
        verify: near(answer, a + (1 - a) * (1 - b) * answer)
        steps:
          - title: Find the chance that a round settles nothing
            text: |
              Both miss with probability $@{1 - a} \times @{1 - b} = @{r}$.
          - title: Describe the ways for the first archer to win
            text: |
              Some number $k$ of empty rounds is followed by a hit, with probability $@{a}(@{r})^k$.
          - title: Sum the geometric series
            text: |
              It starts from $k = 0$.
              $$\frac{@{a}}{1 - @{r}} \approx @{fix(a / (1 - r), 3)}$$
        takeaway: A game that restarts after each empty round leads to a geometric series.
  - id: batches-and-rates
    title: Batches and Rates
    cards:
      - title: Sampling without replacement
        text: |
          Take $n$ items from a batch of $N$, of which $K$ are special. The number of special ones drawn is **hypergeometric**.
          $$P(k) = \frac{\binom{K}{k}\binom{N - K}{n - k}}{\binom{N}{n}}$$
          The draws are not independent, because each one changes the batch. A binomial model comes close only when the sample is a small part of the batch.
      - title: Events at an average rate
        text: |
          When events occur independently at a steady rate, their count in a fixed stretch of time or space is **Poisson**.
          $$P(k) = e^{-\lambda}\,\frac{\lambda^k}{k!}$$
          Here $\lambda$ is the expected count for that particular stretch, and it is the variance too. At 10 calls an hour, half an hour has $\lambda = 5$.
    problems:
      - id: one-bad-in-sample
        title: Sampling a small batch
        skill: 5
        variants:
          - {N: 12, K: 3, n: 4}
          - {N: 10, K: 4, n: 5}
          - {N: 15, K: 2, n: 3}
        let:
          c: K * combinations(N - K, n - 1)
        prompt: |
          A crate of @{N} bulbs includes @{K} that are broken. An inspector takes @{n} at random, without replacement. What is the probability that exactly one of them is broken?
        number:
          answer: c / combinations(N, n)
          decimals: 3
          slips:
            - value: binomialPmf(1, n, K / N)
              why: That treats the draws as independent.
        verify: near(answer, n * K * permutations(N - K, n - 1) / permutations(N, n))
        steps:
          - title: Count the possible samples
            text: |
              There are $\binom{@{N}}{@{n}} = @{combinations(N, n)}$, all equally likely.
          - title: Count those with one broken bulb
            text: |
              The other @{n - 1} come from the @{N - K} good bulbs.
              $$@{K} \times \binom{@{N - K}}{@{n - 1}} = @{c}$$
          - title: Divide the counts
            text: |
              That gives $@{c}/@{combinations(N, n)} \approx @{fix(c / combinations(N, n), 3)}$.
        takeaway: Choose from the special items and the ordinary items separately, and multiply.
      - id: sample-to-catch
        title: A sample large enough to catch a fault
        skill: 5
        kind: chain
        variants:
          - {N: 10, c: 0.8, n: 6}
          - {N: 20, c: 0.75, n: 10}
          - {N: 12, c: 0.9, n: 8}
        let:
          T: N * (N - 1)
        prompt: |
          Exactly 2 of @{N} valves leak. What is the smallest random sample, without replacement, that includes a leaking valve with probability at least @{c}?
        number:
          answer: n
          slips:
            - value: ceil(log(1 - c) / log(1 - 2 / N))
              why: That is the number needed if valves may be picked again.
        verify: f(k) = iterate(g(x, j) = x * max(0, N - 1 - j) / max(1, N + 1 - j), 1, k); f(answer) <= 1 - c and f(answer - 1) > 1 - c
        steps:
          - title: Describe a miss by what is left behind
            text: |
              If $m$ valves go untested, both leaks are among them with probability $m(m - 1)/@{T}$.
          - title: Keep that small enough
            text: |
              It must be at most @{1 - c}, so $m(m - 1) \le @{(1 - c) * T}$.
          - title: Leave as many untested as you can
            text: |
              With $m = @{N - n}$ the product is @{(N - n) * (N - n - 1)}, and the next value gives @{(N - n + 1) * (N - n)}. So test $@{N} - @{N - n} = @{n}$ valves.
        takeaway: Sampling without replacement finds rare items faster than independent draws would.
      - id: flaws-in-a-cable
        title: Flaws along a cable
        skill: 6
        variants:
          - {r: 3, L: 50, k: 2}
          - {r: 2, L: 200, k: 3}
          - {r: 5, L: 12, k: 2}
        let:
          m: r * L / 100
          P: exp(-m) * m^k / factorial(k)
        prompt: |
          Flaws in a cable follow a Poisson model, averaging @{r} per 100 m. What is the probability of exactly @{k} flaws in @{L} m?
        number:
          answer: P
          decimals: 3
          slips:
            - value: exp(-r) * r^k / factorial(k)
              why: That uses the mean for 100 m.
        verify: n = 1000 * L; p = r / 100000; near(answer, combinations(n, k) * p^k * (1 - p)^(n - k), 0.001)
        steps:
          - title: Scale the rate to this length
            text: |
              The expected count is $@{r} \times @{L}/100 = @{m}$.
          - title: Find the exponential factor
            text: |
              The chance of no flaw is $e^{-@{m}} \approx @{sig(exp(-m), 4)}$.
          - title: Complete the Poisson formula
            text: |
              Multiply by the power over the factorial.
              $$@{sig(exp(-m), 4)} \times \frac{@{m}^@{k}}{@{factorial(k)}} \approx @{fix(P, 3)}$$
        takeaway: Convert a rate into the mean for your own interval before using the Poisson formula.
      - id: rate-from-zeros
        title: Pages with several typos
        skill: 6
        kind: chain
        variants:
          - {z: 0.3}
          - {z: 0.6}
          - {z: 0.1}
        let:
          m: -log(z)
        prompt: |
          The number of typos on a page is Poisson. A page has none with probability @{z}. What is the probability that a page has two or more?
        number:
          answer: 1 - z - m * z
          decimals: 3
          slips:
            - value: 1 - z
              why: That includes pages with exactly one.
        verify: L = root(f(x) = exp(-x) - z, 0, 9); near(answer, sumOf(g(k) = z * L^k / factorial(k), 2, 40))
        steps:
          - title: Recover the mean from the empty pages
            text: |
              Since $e^{-\lambda} = @{z}$, the mean is $-\ln @{z} \approx @{fix(m, 4)}$.
          - title: Find the chance of exactly one
            text: |
              It is $\lambda e^{-\lambda}$, or $@{fix(m, 4)} \times @{z} \approx @{fix(m * z, 4)}$.
          - title: Take away both small cases
            text: |
              That leaves $1 - @{z} - @{fix(m * z, 4)} \approx @{fix(1 - z - m * z, 3)}$.
        takeaway: The probability of zero fixes a whole Poisson distribution.
      - id: choose-the-model
        title: A model for each count
        skill: 6
        prompt: |
          Match each random count to the distribution that models it best.
        match:
          - left: Sixes in 20 rolls of a die
            right: Binomial
            why: The trials are independent and fixed in number.
          - left: Rolls needed to get four sixes
            right: Negative binomial
            why: The successes are fixed, and the trials are counted.
          - left: Aces among 20 cards dealt from one deck
            right: Hypergeometric
            why: Each card dealt changes what is left.
          - left: Meteors seen in 20 minutes
            right: Poisson
            why: There is a rate, but no set number of trials.
        steps:
          - title: Ask whether there are separate trials
            text: |
              Meteors can come at any instant, so their count is Poisson.
          - title: Ask whether the trials are independent
            text: |
              Cards dealt from one deck are not, which makes that count hypergeometric.
          - title: Ask what is fixed in advance
            text: |
              A fixed number of rolls gives a binomial, and a fixed number of sixes gives a negative binomial.
        takeaway: Choose a distribution from how the experiment works, not from its subject.
