skills:
  - Find probabilities from a discrete distribution or its cumulative table
  - Find and interpret the mean and standard deviation of a random variable
  - Recognize a binomial count and use its mean and standard deviation
  - Calculate exact and cumulative binomial probabilities
  - Move between values and areas in a normal distribution
  - Predict a sampling distribution with the central limit theorem
lessons:
  - id: discrete-random-variables
    title: Discrete Random Variables
    cards:
      - title: Values and their probabilities
        text: |
          A **random variable** gives a number to each outcome of a chance process. Its distribution lists the values with probabilities that add to 1. A **cumulative** distribution keeps a running total.

          | $x$ | $P(X = x)$ | $P(X \le x)$ |
          |---|---|---|
          | 0 | 0.5 | 0.5 |
          | 1 | 0.3 | 0.8 |
          | 2 | 0.2 | 1.0 |

          For a count, endpoints matter. Here "at least 1" has probability 0.5, but "more than 1" has probability 0.2.
      - title: The mean is a long-run average
        text: |
          The **mean**, or expected value, weights each value by its probability.
          $$\mu = \sum x\,P(x)$$
          Suppose that a team scores 0, 1 or 2 goals with probabilities 0.5, 0.3 and 0.2.
          $$0(0.5) + 1(0.3) + 2(0.2) = 0.7$$
          It never scores 0.7 goals, but that is its average over very many games. To find an expected payoff, work out the payoff for each outcome and weight those payoffs in the same way.
      - title: The standard deviation is a typical miss
        text: |
          The **variance** weights each squared distance from the mean by its probability, and the **standard deviation** is its square root.
          $$\sigma = \sqrt{\sum (x - \mu)^2 P(x)}$$
          For the team with mean 0.7, the squared distances of 0, 1 and 2 are 0.49, 0.09 and 1.69. Weighting them gives
          $$0.245 + 0.027 + 0.338 = 0.61$$
          So $\sigma = \sqrt{0.61} \approx 0.78$. A single game's score typically differs from the mean by about 0.78 goals.
    problems:
      - id: cumulative-table
        title: Reading a cumulative table
        skill: 1
        variants:
          - {c: [0.10, 0.35, 0.72, 0.92]}
          - {c: [0.15, 0.42, 0.60, 0.85]}
        prompt: |
          Let $X$ be the number of a station's four chargers that are in use at noon. The table gives its **cumulative** distribution.

          | $x$ | $P(X \le x)$ |
          |---|---|
          | 0 | @{fix(c[1], 2)} |
          | 1 | @{fix(c[2], 2)} |
          | 2 | @{fix(c[3], 2)} |
          | 3 | @{fix(c[4], 2)} |
          | 4 | 1.00 |

          Match each event to its probability.
        match:
          - left: Fewer than 2
            right: '@{fix(c[2], 2)}'
            why: Fewer than 2 is the same as at most 1, which the table lists.
          - left: Exactly 2
            right: '@{fix(c[3] - c[2], 2)}'
            why: This is the jump in the running total at 2.
          - left: At least 2
            right: '@{fix(1 - c[2], 2)}'
            why: This is the complement of at most 1.
          - left: More than 2
            right: '@{fix(1 - c[3], 2)}'
            why: This is the complement of at most 2.
        steps:
          - title: Rewrite each event using "at most"
            text: |
              The count is a whole number, so fewer than 2 means $X \le 1$, with probability @{fix(c[2], 2)}.
          - title: Isolate a single value
            text: |
              The totals at 2 and at 1 differ only by the outcome $X = 2$.
              $$@{fix(c[3], 2)} - @{fix(c[2], 2)} = @{fix(c[3] - c[2], 2)}$$
          - title: Use complements for the upper tails
            text: |
              At least 2 leaves out 0 and 1, giving $1 - @{fix(c[2], 2)} = @{fix(1 - c[2], 2)}$. More than 2 leaves out 2 as well, giving $1 - @{fix(c[3], 2)} = @{fix(1 - c[3], 2)}$.
        takeaway: Differences of cumulative probabilities give single values, and complements give upper tails.
      - id: plan-price
        title: Pricing a protection plan
        skill: 2
        variants:
          - {p: 0.12, r: 150, q: 0.03, w: 800, g: 20}
          - {p: 0.15, r: 120, q: 0.05, w: 600, g: 25}
          - {p: 0.08, r: 200, q: 0.02, w: 950, g: 15}
        let:
          m: round(p * r + q * w, 2)
        prompt: |
          A phone protection plan pays for at most one claim. It pays \$@{r} for a repair with probability @{p}, pays \$@{w} for a replacement with probability @{q}, and otherwise pays nothing. What price gives the seller an expected profit of \$@{g} per plan?
        number:
          answer: m + g
          unit: $
          slips:
            - value: m
              why: That price only covers the expected payout, so the seller would break even.
            - value: m - g
              why: That takes the profit off the expected payout, which makes an expected loss.
        verify: near(p * (answer - r) + q * (answer - w) + (1 - p - q) * answer, g)
        steps:
          - title: Find the average payout per plan
            text: |
              Weight each payout by its probability. Plans with no claim add nothing.
              $$@{p}(@{r}) + @{q}(@{w}) = @{money(m, 0)}$$
          - title: Add the profit wanted
            text: |
              The seller collects the price on every plan, with or without a claim, so expected profit is the price minus the expected payout.
              $$@{m} + @{g} = @{money(m + g, 0)}$$
          - title: Say what the figure promises
            text: |
              Any plan with a claim loses money. The \$@{g} is the average profit over very many plans.
        takeaway: Expected profit is the certain income minus the probability-weighted cost.
      - id: interpret-sigma
        title: What a standard deviation says
        skill: 2
        prompt: |
          Let $X$ be the number of calls that a volunteer fire company receives on a randomly chosen day. The distribution of $X$ is skewed right, with mean 1.6 and standard deviation 1.4. Which is a correct interpretation?
        choice:
          right: Over many days, the daily count typically differs from 1.6 by about 1.4
          wrong:
            - text: Over many days, the average count typically differs from 1.6 by about 1.4
              why: The average of many days settles very near 1.6. The 1.4 describes single days.
            - text: Over many days, the daily count is above 1.6 as often as it is below 1.6
              why: That describes a median. In a skewed distribution the mean need not split the days evenly.
            - text: Over many days, 68% of the daily counts must fall between 0.2 and 3.0
              why: The 68% rule is for normal distributions, and this one is discrete and skewed.
        steps:
          - title: Interpret the mean
            text: |
              No day has 1.6 calls. It is the value that the average daily count approaches over many days.
          - title: Ask what varies around that mean
            text: |
              $X$ is the count on one day, so its standard deviation of 1.4 calls is the typical distance of one day's count from 1.6.
          - title: Check what the shape allows
            text: |
              Claims about 50% or 68% of days would need a symmetric or normal shape. A mean and standard deviation alone fix neither percent.
        takeaway: A random variable's standard deviation is the typical long-run distance of single values from the mean.
      - id: bags-standard-deviation
        title: Spread in checked bags
        skill: 2
        kind: chain
        variants:
          - {p: [0.4, 0.3, 0.2, 0.1], top: 4}
          - {p: [0.2, 0.5, 0.2, 0.1], top: 3}
          - {p: [0.6, 0.2, 0.1, 0.1], top: 4}
        let:
          v: '[0, 1, 2, top]'
          m: round(p * v, 2)
          q: (v - m) .^ 2
          V: p * q
        prompt: |
          The table gives the distribution of the number of bags checked on a randomly chosen booking with a small airline.

          | Bags | Probability |
          |---|---|
          | 0 | @{p[1]} |
          | 1 | @{p[2]} |
          | 2 | @{p[3]} |
          | @{top} | @{p[4]} |

          What is the standard deviation of the number of bags?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: sqrt(V)}
          wrong:
            - value: V
              why: That is the variance, in squared bags. It still needs a square root.
            - value: std(v)
              why: That treats the four values as a sample of data and ignores their probabilities.
            - value: sqrt(sum(q))
              why: That adds the squared distances from the mean without weighting each by its probability.
        verify: near(answer^2, p * [0, 1, 4, top^2] - (p * [0, 1, 2, top])^2)
        steps:
          - title: Find the mean
            text: |
              Multiply each number of bags by its probability, and add.
              $$0 + @{p[2]} + @{2 * p[3]} + @{fix(top * p[4], 1)} = @{m}$$
          - title: Weight the squared distances
            text: |
              A common value should count for more than a rare one.

              | Bags | $(x - \mu)^2$ | Weighted |
              |---|---|---|
              | 0 | @{fix(q[1], 2)} | @{fix(q[1] * p[1], 3)} |
              | 1 | @{fix(q[2], 2)} | @{fix(q[2] * p[2], 3)} |
              | 2 | @{fix(q[3], 2)} | @{fix(q[3] * p[3], 3)} |
              | @{top} | @{fix(q[4], 2)} | @{fix(q[4] * p[4], 3)} |
          - title: Return to the original unit
            text: |
              The last column adds to the variance, @{fix(V, 2)}.
              $$\sigma = \sqrt{@{fix(V, 2)}} \approx @{fix(sqrt(V), 2)}$$
        takeaway: Probabilities weight the squared distances just as they weight the values in the mean.
      - id: two-missing-probabilities
        title: Two smudged probabilities
        skill: 1
        kind: chain
        variants:
          - {a: 0.20, d: 0.10, m: 2.25}
          - {a: 0.10, d: 0.20, m: 2.70}
          - {a: 0.30, d: 0.10, m: 2.10}
        let:
          R: round(1 - a - d, 2)
          S: round(m - a - 4 * d, 2)
          c: round(S - 2 * R, 2)
        prompt: |
          Guests at an inn stay from 1 to 4 nights, and the expected length of a stay is @{m} nights. Two entries in the distribution are unreadable.

          | Nights | Probability |
          |---|---|
          | 1 | @{a} |
          | 2 | ? |
          | 3 | ? |
          | 4 | @{d} |

          What is the probability that a stay lasts at least 3 nights?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: c + d}
          wrong:
            - value: c
              why: That is exactly 3 nights. At least 3 includes the 4-night stays.
            - value: R / 2 + d
              why: That splits the missing probability equally, which would not give a mean of @{m}.
            - value: R - c + d
              why: That swaps the two missing entries, using the probability of 2 nights for 3 nights.
        verify: near(1 + (1 - a) + answer + d, m)
        steps:
          - title: Use the total probability
            text: |
              The missing entries add to $1 - @{a} - @{d} = @{R}$. If 3 nights has probability $p$, then 2 nights has $@{R} - p$.
          - title: Use the mean
            text: |
              The known rows contribute $1(@{a}) + 4(@{d}) = @{fix(a + 4 * d, 2)}$ to the mean, so the missing rows contribute the other @{S}.
              $$\begin{aligned} 2(@{R} - p) + 3p &= @{S} \\ @{2 * R} + p &= @{S} \\ p &= @{c} \end{aligned}$$
          - title: Add the upper tail
            text: |
              At least 3 nights means 3 or 4, so the probability is $@{fix(c, 2)} + @{d} = @{fix(c + d, 2)}$.
        takeaway: A total of 1 and a known mean are two equations, enough to recover two probabilities.
      - id: florist-stock
        title: Expected profit with limited stock
        skill: 2
        kind: chain
        variants:
          - {p: [0.1, 0.3, 0.4, 0.2], c: 18, s: 50}
          - {p: [0.2, 0.2, 0.3, 0.3], c: 15, s: 40}
          - {p: [0.1, 0.2, 0.4, 0.3], c: 25, s: 60}
        let:
          sold: round(p * [0, 1, 2, 2], 2)
          want: round(p * [0, 1, 2, 3], 2)
          g: s * [0, 1, 2] - 2 * c
          t: round(p[3] + p[4], 2)
        prompt: |
          Each morning a florist makes 2 large bouquets at a cost of \$@{c} each and offers them at \$@{s} each. Unsold bouquets are thrown away. The table gives the distribution of the number that customers want in a day.

          | Wanted | Probability |
          |---|---|
          | 0 | @{p[1]} |
          | 1 | @{p[2]} |
          | 2 | @{p[3]} |
          | 3 | @{p[4]} |

          What is the florist's expected daily profit on these bouquets?
        choice:
          show: '@{money(it)}'
          right: {value: s * sold - 2 * c}
          wrong:
            - value: s * want - 2 * c
              why: That uses the mean demand of @{want}, but a third bouquet cannot be sold when only 2 were made.
            - value: (s - c) * sold
              why: That pays only for the bouquets that sell. The unsold ones cost money too.
            - value: 2 * (s - c)
              why: That is the profit on a sold-out day. It is the most likely profit, not the mean.
        verify: near(answer, (s * (1 - p[1]) - c) + (s * (1 - p[1] - p[2]) - c))
        steps:
          - title: Turn demand into sales
            text: |
              A demand of 2 or 3 sells both bouquets, so 2 sales have probability $@{p[3]} + @{p[4]} = @{t}$.
          - title: Find the profit for each number sold
            text: |
              The cost is \$@{2 * c} every day, and each sale brings in \$@{s}.

              | Sold | Profit | Probability |
              |---|---|---|
              | 0 | @{money(g[1], 0)} | @{p[1]} |
              | 1 | @{money(g[2], 0)} | @{p[2]} |
              | 2 | @{money(g[3], 0)} | @{t} |
          - title: Weight the profits
            text: |
              Multiply across each row and add, keeping the sign of the loss.
              $$@{round(g[1] * p[1], 2)} + @{round(g[2] * p[2], 2)} + @{round(g[3] * t, 2)} = @{money(s * sold - 2 * c)}$$
        takeaway: When a payoff has a cap, find it for each outcome before you average.
  - id: binomial-counts
    title: Binomial Counts
    cards:
      - title: Four conditions
        text: |
          A count of successes is **binomial** when there is a fixed number of trials $n$, each trial is a success or a failure, the trials are independent, and each has the same probability of success $p$. Then
          $$\mu = np \qquad \sigma = \sqrt{np(1 - p)}$$
          Guessing on 48 four-option questions gives a mean of $48(0.25) = 12$ correct, with
          $$\sigma = \sqrt{48(0.25)(0.75)} = 3$$
          Drawing without replacement breaks independence, though it matters little if the sample is at most 10% of the population.
      - title: Exactly k successes
        text: |
          One particular order of $k$ successes and $n - k$ failures has probability $p^k(1 - p)^{n - k}$. Multiply by the number of orders.
          $$P(X = k) = \binom{n}{k} p^k (1 - p)^{n - k}$$
          $$\binom{n}{k} = \frac{n!}{k!\,(n - k)!}$$
          An archer who hits 30% of the time can place 2 hits among 4 shots in 6 ways, so exactly 2 hits have probability
          $$6(0.3)^2(0.7)^2 = 0.2646$$
      - title: Ranges of counts
        text: |
          For "at least" or "at most", list the counts that qualify and add their probabilities. If the other side has fewer counts, add those and subtract from 1.

          For the archer with 4 shots and $p = 0.3$, at least one hit is the complement of four misses.
          $$1 - 0.7^4 = 0.7599$$
          A result like this can become the $p$ of a new binomial count, such as the number of four-shot rounds that contain a hit.
    problems:
      - id: exact-grafts
        title: An exact number of successful grafts
        skill: 4
        variants:
          - {n: 7, k: 5, p: 0.8}
          - {n: 6, k: 4, p: 0.6}
          - {n: 8, k: 5, p: 0.7}
        let:
          q: round(1 - p, 2)
          one: p^k * q^(n - k)
        prompt: |
          Each apple graft that a gardener makes succeeds with probability @{p}, independently of the others. She makes @{n} grafts. What is the probability that exactly @{k} succeed?
        number:
          answer: combinations(n, k) * one
          decimals: 3
          slips:
            - value: one
              why: That is one particular order of successes and failures. There are @{combinations(n, k)} such orders.
            - value: binomialCdf(k, n, p)
              why: That is the probability of at most @{k} successes, not exactly @{k}.
        run:
          python: |
            from itertools import product
            from math import prod
            runs = [r for r in product([0, 1], repeat=@{n}) if sum(r) == @{k}]
            print(sum(prod(@{p} if g else 1 - @{p} for g in r) for r in runs))
        steps:
          - title: Find the chance of one particular order
            text: |
              The grafts are independent, so multiply @{k} successes and @{n - k} failures.
              $$(@{p})^@{k}(@{q})^@{n - k} \approx @{sig(one, 4)}$$
          - title: Count the orders
            text: |
              Any @{k} of the @{n} grafts could be the ones that succeed.
              $$\binom{@{n}}{@{k}} = @{combinations(n, k)}$$
          - title: Combine them
            text: |
              The orders are equally likely and mutually exclusive.
              $$@{combinations(n, k)} \times @{sig(one, 4)} \approx @{fix(combinations(n, k) * one, 3)}$$
        takeaway: A binomial probability is the chance of one order times the number of orders.
      - id: which-is-binomial
        title: Spotting a binomial count
        skill: 3
        prompt: |
          A fair spinner has five equal sectors, two of them red. A bag holds 10 tiles, four of them red. Which random variable has a binomial distribution?
        choice:
          right: The total number of reds in 6 spins and 1 draw from the bag
          wrong:
            - text: The number of reds in 6 draws from the bag without replacement
              why: Each draw changes the mix in a bag of only 10, so the trials are not independent.
            - text: The number of spins needed to get red for the 6th time
              why: That fixes the number of successes and counts the trials, the reverse of a binomial count.
            - text: The length of the longest streak of reds in 6 spins
              why: The trials are right, but a streak depends on their order. A binomial variable counts all successes.
        steps:
          - title: Look for a count of successes in fixed trials
            text: |
              Waiting for a sixth red has no fixed number of trials, and a longest streak is not a total of successes.
          - title: Check independence
            text: |
              After a red tile is removed, the chance of another falls from $4/10$ to $3/9$. Spins do not affect each other or a single draw.
          - title: Check that the probability stays the same
            text: |
              A spin is red with probability $2/5 = 0.4$, and so is one draw, since $4/10 = 0.4$. Six spins and one draw are binomial with $n = 7$ and $p = 0.4$.
        takeaway: Binomial trials need not look alike, but they must be independent and share one probability of success.
      - id: unusual-count
        title: How unusual a count of coupons is
        skill: 3
        kind: chain
        variants:
          - {n: 400, p: 0.2, k: 98}
          - {n: 150, p: 0.4, k: 69}
          - {n: 900, p: 0.1, k: 117}
        let:
          m: round(n * p)
          V: round(n * p * (1 - p))
        prompt: |
          A store assumes that each customer who is sent a coupon will use it with probability @{p}, independently. It sends coupons to @{n} customers, and @{k} are used. Under the store's assumption, how many standard deviations above the mean is this count?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (k - m) / sqrt(V)}
          wrong:
            - value: (k - m) / V
              why: That divides by the variance, @{V}, in place of its square root.
            - value: (k - m) / sqrt(m)
              why: That uses $\sqrt{np}$ for the standard deviation, leaving out the factor $1 - p$.
            - value: (k - m) / sqrt(p * (1 - p))
              why: That uses the standard deviation for one customer, leaving out the factor $n$.
        verify: near(answer, (k / n - p) / sqrt(p * (1 - p) / n))
        steps:
          - title: Find the count to expect
            text: |
              The number used is binomial, with @{n} independent trials: $\mu = @{n}(@{p}) = @{m}$.
          - title: Find how much that count varies
            text: |
              The spread depends on both using and not using a coupon.
              $$\sigma = \sqrt{@{n}(@{p})(@{fix(1 - p, 1)})} = @{sqrt(V)}$$
          - title: Measure the excess in those units
            text: |
              The count is @{k - m} coupons above the mean.
              $$\frac{@{k} - @{m}}{@{sqrt(V)}} = @{fix((k - m) / sqrt(V), 2)}$$
        takeaway: Judge a binomial count by its distance from $np$ in units of $\sqrt{np(1 - p)}$.
      - id: recover-trials
        title: Working back to a tray's size
        skill: 3
        kind: chain
        variants:
          - {m: 80, s: 4}
          - {m: 36, s: 3}
          - {m: 90, s: 6}
        let:
          q: s^2 / m
          p: round(1 - q, 2)
        prompt: |
          A nursery plants the same number of seeds in every tray. The number that sprout in a tray has a binomial distribution with mean @{m} and standard deviation @{s}. How many seeds are planted in a tray?
        choice:
          show: '@{it}'
          right: {value: round(m / p)}
          wrong:
            - value: round(m / q)
              why: That takes @{q} as the chance of sprouting. The variance divided by the mean is the chance of failing.
            - value: round(m / (1 - s / m))
              why: That sets $np(1 - p)$ equal to the standard deviation. It equals the variance.
            - value: 2 * m
              why: That assumes that half of the seeds sprout, which would give a different standard deviation.
        verify: near(sqrt(answer * (m / answer) * (1 - m / answer)), s)
        steps:
          - title: Write both facts in terms of n and p
            text: |
              The mean gives $np = @{m}$. Squaring the standard deviation gives $np(1 - p) = @{s^2}$.
          - title: Divide one equation by the other
            text: |
              The factor $np$ cancels and leaves the chance that a seed fails.
              $$1 - p = \frac{@{s^2}}{@{m}} = @{q}$$
          - title: Go back to the mean
            text: |
              So $p = @{p}$, and the @{m} expected sprouts are that share of the tray.
              $$n = \frac{@{m}}{@{p}} = @{round(m / p)}$$
        takeaway: For a binomial count, the variance divided by the mean is the probability of failure.
      - id: overbooked-shuttle
        title: An overbooked shuttle
        skill: 4
        kind: chain
        variants:
          - {n: 12, q: 0.20}
          - {n: 16, q: 0.15}
          - {n: 10, q: 0.25}
        let:
          p: round(1 - q, 2)
          A: p^n
          B: n * q * p^(n - 1)
        prompt: |
          A shuttle has @{n - 2} passenger seats, but the company accepts @{n} reservations. Each person with a reservation fails to show up with probability @{q}, independently of the others. What is the probability that everyone who shows up gets a seat?
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - A - B}
          wrong:
            - value: A + B
              why: That is the probability that too many show up, so that someone is left without a seat.
            - value: binomialCdf(n - 3, n, p)
              why: That requires an empty seat. If exactly @{n - 2} show up, everyone is still seated.
            - value: 1 - B
              why: That removes only the case of @{n - 1} arrivals. All @{n} might show up too.
        verify: near(answer, sumOf(f(k) = binomialPmf(k, n, q), 2, n))
        steps:
          - title: Translate the event into a count
            text: |
              Let $X$ be the number who show up. It is binomial with $n = @{n}$ and $p = @{p}$, and everyone is seated if $X \le @{n - 2}$.
          - title: Work out the shorter side
            text: |
              Only two counts cause trouble: all @{n} come, or exactly one of the @{n} stays away.
              $$(@{p})^@{n} \approx @{fix(A, 4)}$$
              $$@{n}(@{p})^@{n - 1}(@{q}) \approx @{fix(B, 4)}$$
          - title: Take the complement
            text: |
              Every other count fits in the shuttle.
              $$1 - @{fix(A, 4)} - @{fix(B, 4)} \approx @{fix(1 - A - B, 3)}$$
        takeaway: Define the count, find exactly which values make the event happen, and add up the shorter side.
      - id: rejected-cartons
        title: Cracked eggs and rejected cartons
        skill: 4
        kind: chain
        variants:
          - {n: 12, p: 0.05, c: 5}
          - {n: 6, p: 0.08, c: 4}
          - {n: 12, p: 0.03, c: 6}
        let:
          q: round(1 - p, 2)
          A: q^n
          B: n * p * q^(n - 1)
          G: A + B
        prompt: |
          Each egg from a packing line is cracked with probability @{p}, independently of all others. A carton of @{n} eggs is rejected if it holds two or more cracked eggs. An inspector checks @{c} cartons. What is the probability that at least one of them is rejected?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - G^c}
          wrong:
            - value: 1 - G
              why: That is the probability that one particular carton is rejected, but there are @{c} chances.
            - value: c * (1 - G) * G^(c - 1)
              why: That is exactly one rejected carton. At least one includes two or more.
            - value: 1 - binomialCdf(1, n * c, p)
              why: That is two or more cracks among all @{n * c} eggs. Cracks in different cartons do not cause a rejection.
        verify: r = sumOf(f(k) = binomialPmf(k, n, p), 2, n); near(answer, sumOf(g(k) = binomialPmf(k, c, r), 1, c))
        steps:
          - title: Treat the eggs of one carton as trials
            text: |
              A carton passes with no cracked egg or with exactly one.
              $$(@{q})^@{n} \approx @{fix(A, 4)}$$
              $$@{n}(@{p})(@{q})^@{n - 1} \approx @{fix(B, 4)}$$
              Together these give a probability of about @{fix(G, 4)} that it passes.
          - title: Treat the cartons as trials
            text: |
              Cartons share no eggs, so they pass independently. All @{c} pass with probability
              $$(@{fix(G, 4)})^@{c} \approx @{fix(G^c, 3)}$$
          - title: Take the complement
            text: |
              At least one rejection is the opposite of all passing.
              $$1 - @{fix(G^c, 3)} \approx @{fix(1 - G^c, 2)}$$
        takeaway: In a two-level problem, the answer for one group becomes the success probability for the count of groups.
  - id: normal-and-sampling-distributions
    title: Normal and Sampling Distributions
    cards:
      - title: From a value to an area
        text: |
          In a **normal distribution**, probability is area under the curve. Standardize with $z = (x - \mu)/\sigma$, and a table gives the area to the left, $P(Z < z)$.

          With mean 100 and standard deviation 15, the value 115 has $z = 1$. Since $P(Z < 1) = 0.8413$, the shaded area above it is $1 - 0.8413 = 0.1587$. By symmetry, that is also the area below $z = -1$.
        figures:
          - alt: A normal curve centered at 100, with the tail above 115 shaded.
            plot: |
              x 55..145 "Value" ticks=55,70,85,100,115,130,145
              y 0..1.1 hidden
              axes height=100 nogrid
              shade exp(-((x - 100)/15)^2/2) on=115..145
              fn exp(-((x - 100)/15)^2/2)
      - title: From an area to a value
        text: |
          To find a cutoff, turn the description into an area on the left, look up its z-score, and undo the standardizing.
          $$x = \mu + z\sigma$$
          The lowest 25% of any normal distribution ends at $z = -0.674$. With mean 100 and standard deviation 15, that is
          $$100 - 0.674(15) \approx 89.9$$
          The same equation can be solved for an unknown $\mu$ or $\sigma$. Two known percentiles give two equations, which is enough to find both.
      - title: The central limit theorem
        text: |
          A **sampling distribution** describes a statistic over all possible random samples of one size. For the mean of $n$ independent values,
          $$\mu_{\bar{x}} = \mu \qquad \sigma_{\bar{x}} = \frac{\sigma}{\sqrt{n}}$$
          If the population is normal, $\bar{x}$ is normal for any $n$. Otherwise the **central limit theorem** says that $\bar{x}$ is approximately normal once $n$ is large, usually 30 or more. For small $n$ it keeps some of the population's skew.

          The theorem is about means. The individual values in a large sample still look like the population.
    problems:
      - id: bolts-in-tolerance
        title: Rods within tolerance
        skill: 5
        variants:
          - {m: 50.2, s: 0.4, lo: 49.4, hi: 50.6}
          - {m: 80.1, s: 0.2, lo: 79.8, hi: 80.2}
          - {m: 29.9, s: 0.4, lo: 29.3, hi: 30.7}
        let:
          a: round((lo - m) / s, 2)
          b: round((hi - m) / s, 2)
          A: round(normalCdf(-a), 4)
          B: round(normalCdf(b), 4)
        prompt: |
          The lengths of steel rods are normally distributed with mean @{m} mm and standard deviation @{s} mm. What proportion are between @{lo} and @{hi} mm?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 0.5 | 0.6915 |
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
        number:
          answer: B - (1 - A)
          decimals: 3
          slips:
            - value: B
              why: That is every rod under @{hi} mm, including those that are too short.
            - value: abs(A - B)
              why: That drops the sign of the lower z-score, which puts both limits above the mean.
        verify: near(answer, integrate(f(u) = exp(-((u - m) / s)^2 / 2) / (s * sqrt(2 * pi)), lo, hi), 0.001)
        steps:
          - title: Standardize both limits
            text: |
              They are not equally far from the mean, so each needs its own z-score.
              $$\frac{@{lo} - @{m}}{@{s}} = @{a}$$
              $$\frac{@{hi} - @{m}}{@{s}} = @{b}$$
          - title: Use symmetry for the lower tail
            text: |
              The area below $z = @{a}$ equals the area above $z = @{-a}$, which is $1 - @{A} = @{fix(1 - A, 4)}$.
          - title: Subtract the left areas
            text: |
              Remove the short rods from all those under the upper limit.
              $$@{B} - @{fix(1 - A, 4)} \approx @{fix(A + B - 1, 3)}$$
        takeaway: The area between two values is the difference of the areas to their left.
      - id: four-distributions
        title: Four distributions of donations
        skill: 6
        prompt: |
          The millions of donations to a charity are strongly skewed right, with standard deviation (SD) \$60. All samples are random. Match each distribution to its likely shape and spread.
        match:
          - left: The values in one sample of 900
            right: Strongly skewed, SD near \$60
            why: A large sample is a good picture of the population, skew and all.
          - left: Means of samples of 4
            right: Somewhat skewed, SD \$30
            why: Averaging 4 values halves the spread but removes only part of the skew.
          - left: Means of samples of 225
            right: Nearly normal, SD \$4
            why: The sample is large enough for the central limit theorem, and $60/15 = 4$.
          - left: Means of samples of 900
            right: Nearly normal, SD \$2
            why: Four times as many values as 225 halves the spread again.
        steps:
          - title: Separate individual values from means
            text: |
              The 900 values in one sample are single donations. Nothing has been averaged, so they have about the population's shape and SD.
          - title: Find the spread of each set of means
            text: |
              Divide \$60 by the square root of the sample size: $60/2 = 30$, $60/15 = 4$ and $60/30 = 2$.
          - title: Judge the shape from the sample size
            text: |
              One huge gift can still dominate a mean of 4. Among hundreds it is diluted, and the means become nearly normal.
        takeaway: Larger samples make the distribution of the mean more normal, but they do not make the data more normal.
      - id: reset-the-filler
        title: Setting a filling machine
        skill: 5
        variants:
          - {L: 500, s: 4, t: 0.01}
          - {L: 750, s: 6, t: 0.02}
          - {L: 355, s: 2.5, t: 0.05}
        let:
          z: round(normalInv(1 - t), 3)
        prompt: |
          A machine fills bottles labeled @{L} mL. The amounts are normally distributed with standard deviation @{s} mL, and the mean can be adjusted. At what mean will @{pct(t)} of bottles hold less than the label says?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 1.645 | 0.950 |
          | 1.960 | 0.975 |
          | 2.054 | 0.980 |
          | 2.326 | 0.990 |
          | 2.576 | 0.995 |
        choice:
          show: '@{fix(it, 1)} mL'
          right: {value: L + z * s}
          wrong:
            - value: L - z * s
              why: That puts the mean below the label, so @{pct(1 - t)} of bottles would be short.
            - value: L + normalInv(1 - t / 2) * s
              why: That splits the @{pct(t)} between two tails, but only the lower tail is underfilled.
            - value: L + (1 - t) * s
              why: That uses the area @{fix(1 - t, 2)} as if it were a z-score.
        verify: near(normalCdf(L, answer, s), t, 0.005)
        steps:
          - title: Place the label on the curve
            text: |
              Only @{pct(t)} of the area is below @{L} mL, so the label is in the lower tail and its z-score is negative.
          - title: Find that z-score by symmetry
            text: |
              The table leaves @{pct(t)} above $z = @{z}$, so the same area lies below $z = -@{z}$.
          - title: Solve for the mean
            text: |
              Put the label in $x = \mu + z\sigma$.
              $$\begin{aligned} @{L} &= \mu - @{z}(@{s}) \\ \mu &= @{L} + @{z}(@{s}) \\ &\approx @{fix(L + z * s, 1)}\ \text{mL} \end{aligned}$$
        takeaway: A tail area fixes a z-score, and the z-score equation can then be solved for the mean.
      - id: simulated-means
        title: A histogram of simulated means
        skill: 6
        kind: chain
        variants:
          - {m: 9, s: 12, n: 100, R: 900}
          - {m: 15, s: 18, n: 144, R: 400}
          - {m: 20, s: 20, n: 64, R: 2500}
        prompt: |
          Hold times at a large call center are skewed right, with mean @{m} minutes and standard deviation (SD) @{s} minutes. An analyst takes @{commas(R)} random samples of @{n} calls each and makes a histogram of the sample means. Which best describes the histogram?
        choice:
          right:
            value: '[1, s / sqrt(n)]'
            text: Roughly normal, with SD near @{fix(s / sqrt(n), 1)} minutes
          wrong:
            - value: '[1, s / sqrt(R)]'
              text: Roughly normal, with SD near @{fix(s / sqrt(R), 1)} minutes
              why: That divides by the root of the number of samples. More samples fill in the histogram but do not narrow it.
            - value: '[0, s / sqrt(n)]'
              text: Strongly skewed, with SD near @{fix(s / sqrt(n), 1)} minutes
              why: The spread is right, but means of @{n} calls lose nearly all of the population's skew.
            - value: '[0, s]'
              text: Strongly skewed, with SD near @{fix(s, 1)} minutes
              why: That describes individual hold times, not means of @{n} of them.
        verify: answer[1] == 1 and near((n * answer[2])^2, sumOf(f(k) = s^2, 1, n))
        steps:
          - title: Ask what one value in the histogram is
            text: |
              Each value is the mean of @{n} calls, so the sample size is $n = @{n}$. The @{commas(R)} repeats only trace out its sampling distribution.
          - title: Decide on the shape
            text: |
              A sample of @{n} is well over 30, so by the central limit theorem the means are roughly normal despite the skewed population.
          - title: Find the spread
            text: |
              Long and short holds offset each other within a sample.
              $$\frac{@{s}}{\sqrt{@{n}}} = @{fix(s / sqrt(n), 1)}\ \text{min}$$
        takeaway: The size of each sample sets the shape and spread of the means, and the number of samples sets neither.
      - id: jumbo-among-kept
        title: Large oysters among those kept
        skill: 5
        kind: chain
        variants:
          - {m: 80, s: 12, lo: 74, hi: 92}
          - {m: 90, s: 10, lo: 80, hi: 95}
          - {m: 76, s: 8, lo: 72, hi: 88}
        let:
          a: (lo - m) / s
          b: (hi - m) / s
          A: round(normalCdf(-a), 4)
          B: round(normalCdf(b), 4)
        prompt: |
          The masses of oysters at a farm are normally distributed with mean @{m} g and standard deviation @{s} g. Those under @{lo} g go back in the water, and all the rest are sold. What proportion of the oysters **sold** are over @{hi} g?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 0.5 | 0.6915 |
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
        choice:
          show: '@{fix(it, 3)}'
          right: {value: (1 - B) / A}
          wrong:
            - value: 1 - B
              why: That is the share of all the farm's oysters, including the small ones that are not sold.
            - value: (1 - B) * A
              why: That multiplies as if being heavy and being sold were independent. Every oyster over @{hi} g is sold.
            - value: A - (1 - B)
              why: That subtracts the two areas, which gives the share of all oysters between @{lo} and @{hi} g.
        verify: d(u) = exp(-((u - m) / s)^2 / 2); near(answer, integrate(d, hi, m + 9 * s) / integrate(d, lo, m + 9 * s), 0.002)
        steps:
          - title: Find the share that is sold
            text: |
              The cutoff has $z = (@{lo} - @{m})/@{s} = @{a}$. By symmetry, the area above it equals the area below $z = @{-a}$, which is @{A}.
          - title: Find the share that is heavy
            text: |
              The upper mark has $z = (@{hi} - @{m})/@{s} = @{b}$, and the area above it is $1 - @{B} = @{fix(1 - B, 4)}$. All of these are among those sold.
          - title: Condition on being sold
            text: |
              The oysters sold are the new whole.
              $$\frac{@{fix(1 - B, 4)}}{@{A}} \approx @{fix((1 - B) / A, 3)}$$
        takeaway: A conditional probability under a normal curve is one area divided by another.
      - id: two-percentiles
        title: A mean from two tail areas
        skill: 5
        kind: chain
        variants:
          - {lo: 40, pl: 0.20, hi: 65, ph: 0.05}
          - {lo: 30, pl: 0.05, hi: 56, ph: 0.30}
          - {lo: 45, pl: 0.30, hi: 72, ph: 0.10}
        let:
          a: round(normalInv(1 - pl), 3)
          b: round(normalInv(1 - ph), 3)
          s: (hi - lo) / (a + b)
        prompt: |
          Finishing times in a race are approximately normal. Of the runners, @{pct(pl)} finish in under @{lo} minutes and @{pct(ph)} take more than @{hi} minutes. Which is closest to the mean finishing time?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 0.524 | 0.70 |
          | 0.842 | 0.80 |
          | 1.282 | 0.90 |
          | 1.645 | 0.95 |
        choice:
          show: '@{fix(it, 1)} minutes'
          right: {value: lo + a * s}
          wrong:
            - value: (lo + hi) / 2
              why: The mean is midway between two cutoffs only when their tails have equal areas.
            - value: lo + b * s
              why: That swaps the z-scores. The cutoff with the larger tail must be nearer to the mean.
            - value: lo + (hi - lo) * (0.5 - pl) / (1 - ph - pl)
              why: That spaces the percentiles evenly between the cutoffs, but normal percentiles bunch up near the mean.
        verify: sd = (lo - answer) / normalInv(pl); near(1 - normalCdf(hi, answer, sd), ph, 0.005)
        steps:
          - title: Turn each tail into a z-score
            text: |
              A lower tail of @{pl} ends at $z = -@{a}$, and an upper tail of @{ph} starts at $z = @{b}$.
              $$\begin{aligned} @{lo} &= \mu - @{a}\sigma \\ @{hi} &= \mu + @{b}\sigma \end{aligned}$$
          - title: Subtract to remove the mean
            text: |
              The @{hi - lo} minutes between the cutoffs span @{fix(a + b, 3)} standard deviations.
              $$\sigma = \frac{@{hi - lo}}{@{fix(a + b, 3)}} \approx @{fix(s, 2)}$$
          - title: Substitute into either equation
            text: |
              The mean is @{a} standard deviations above @{lo} minutes.
              $$@{lo} + @{a}(@{fix(s, 2)}) \approx @{fix(lo + a * s, 1)}$$
        takeaway: Two percentiles of a normal distribution give two equations for its mean and standard deviation.
