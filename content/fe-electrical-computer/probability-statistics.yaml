skills:
  - Summarize measurements by mean, median, mode, and standard deviation
  - Combine events with counting and the laws of probability
  - Find conditional probabilities and reverse them with Bayes' theorem
  - Model counts of defects with binomial and Poisson distributions
  - Get probabilities from a normal table or a density function
  - Find the expected value and variance of a random variable
lessons:
  - id: data-and-events
    title: Data and Combined Events
    cards:
      - title: Three centers
        text: |
          The **mean** is the total divided by the count. The **median** is the middle value after sorting, or the average of the middle two. The **mode** is the most frequent value.

          When values come in groups, weight each by its count. Ten cells averaging 3.0 V and thirty averaging 3.4 V have the mean
          $$\frac{10(3.0) + 30(3.4)}{40} = 3.3\ \text{V}$$
      - title: Spread of a sample
        text: |
          The **sample variance** adds the squared deviations from the mean and divides by $n - 1$. Divide by $n$ only when the data are the whole population.
          $$s^2 = \frac{\sum (x - \bar x)^2}{n - 1}$$
          The **standard deviation** $s$ is its square root, and has the units of the data. The readings 2, 5 and 8 have mean 5, so $s = \sqrt{18/2} = 3$.
      - title: And, or, and at least one
        text: |
          For independent events, "and" multiplies the probabilities. For events that cannot both happen, "or" adds them. "At least one" is easiest as 1 minus the chance of none: two independent fans that each work with probability 0.7 give airflow with probability $1 - 0.3^2 = 0.91$.

          Draws **without replacement** are not independent, so count the equally likely selections. Two fuses taken from 4 good and 1 blown are both good with probability
          $$\frac{\binom{4}{2}}{\binom{5}{2}} = 0.6$$
    problems:
      - id: four-summaries
        title: Four summaries of repair times
        skill: 1
        variants:
          - {D: [7, 3, 19, 5, 3, 11]}
          - {D: [12, 4, 8, 26, 4, 6]}
        let:
          S: sort(D)
        prompt: |
          Six repairs took these times, in hours: @{D}. Match each statistic to its value.
        match:
          - left: Mean
            right: '@{mean(D)} h'
            why: The six times add to @{sum(D)} h.
          - left: Median
            right: '@{median(D)} h'
            why: It is halfway between the two middle values, @{S[3]} and @{S[4]}.
          - left: Mode
            right: '@{S[1]} h'
            why: It is the only time that occurs twice.
          - left: Range
            right: '@{S[6] - S[1]} h'
            why: It is the longest time less the shortest.
        steps:
          - title: Sort the times
            text: |
              In order they are @{S}. The repeated @{S[1]} is the mode, and the range is $@{S[6]} - @{S[1]} = @{S[6] - S[1]}$ h.
          - title: Find the middle of an even count
            text: |
              Six values have no single middle, so average the third and fourth.
              $$\frac{@{S[3]} + @{S[4]}}{2} = @{median(D)}\ \text{h}$$
          - title: Share out the total
            text: |
              The mean is $@{sum(D)}/6 = @{mean(D)}$ h. The one long repair pulls it above the median.
        takeaway: An extreme value moves the mean and the range, but hardly the median or the mode.
      - id: second-shift-mean
        title: The mean of a missing group
        skill: 1
        variants:
          - {n: 30, a: 48.5, k: 20, c: 49.7}
          - {n: 45, a: 102, k: 15, c: 100.5}
          - {n: 24, a: 73.5, k: 16, c: 75.1}
        let:
          T: (n + k) * c
        prompt: |
          A lot of @{n + k} inductors has a mean inductance of @{c} µH. The @{n} wound on the day shift average @{a} µH. What is the mean of the others?
        number:
          answer: (T - n * a) / k
          decimals: 1
          tolerance: 0.1
          unit: µH
          slips:
            - value: 2 * c - a
              why: That puts the lot's mean midway between the two group means, which holds only for groups of equal size.
        verify: near(k * (answer - c), n * (c - a))
        steps:
          - title: Turn each mean into a total
            text: |
              Totals can be subtracted, and means cannot.
              $$@{n + k}(@{c}) = @{T}$$
              $$@{n}(@{a}) = @{n * a}$$
          - title: Find what the other inductors contribute
            text: |
              The remaining @{k} inductors add to $@{T} - @{n * a} = @{T - n * a}$ µH.
          - title: Divide by their own count
            text: |
              Their mean is $@{T - n * a}/@{k} = @{fix((T - n * a) / k, 1)}$ µH. As the smaller group, they lie farther from the lot's mean than the day shift's do.
        takeaway: Combine or separate groups through their totals, never by averaging their means.
      - id: sample-spread
        title: Spread of five trip times
        skill: 1
        variants:
          - {D: [42, 47, 39, 51, 46]}
          - {D: [28, 35, 31, 22, 34]}
          - {D: [61, 58, 66, 63, 57]}
        let:
          m: mean(D)
          V: D - m
          Q: sum(V .^ 2)
        prompt: |
          Five breakers sampled from a large shipment trip in these times, in milliseconds: @{D}. The sample standard deviation is most nearly:
        choice:
          show: '@{fix(it, 1)} ms'
          right: {value: sqrt(Q / 4)}
          wrong:
            - value: sqrt(Q / 5)
              why: That divides by 5, as for a whole population. A sample divides by one less than its size.
            - value: Q / 4
              why: That is the variance, in ms². The standard deviation is its square root.
            - value: sqrt(Q / 20)
              why: That is the standard error of the mean, which describes the average and not single breakers.
        verify: near(answer, std(D))
        steps:
          - title: Measure each time from the mean
            text: |
              The mean is $@{sum(D)}/5 = @{m}$ ms, so the deviations are $@{V}$.
          - title: Add their squares
            text: |
              Squaring stops the early and late trips from canceling.
              $$@{V[1]^2} + @{V[2]^2} + @{V[3]^2} + @{V[4]^2} + @{V[5]^2} = @{Q}$$
          - title: Divide and take the root
            text: |
              The mean came from these same data, so only four deviations are independent.
              $$s = \sqrt{\frac{@{Q}}{4}} \approx @{fix(sqrt(Q / 4), 1)}\ \text{ms}$$
        takeaway: When data stand in for a larger population, divide the squared deviations by n − 1.
      - id: sample-from-small-lot
        title: Sampling a small lot
        skill: 2
        kind: chain
        variants:
          - {N: 12, d: 3, n: 4}
          - {N: 10, d: 2, n: 4}
          - {N: 15, d: 3, n: 5}
        let:
          T: combinations(N, n)
          Z: combinations(N - d, n)
          W: d * combinations(N - d, n - 1)
        prompt: |
          A box of @{N} relays holds @{d} defective ones. An inspector takes @{n} at random, without replacement, and rejects the box if two or more of them are defective. The probability that the box is rejected is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - (Z + W) / T}
          wrong:
            - value: 1 - binomialCdf(1, n, d / N)
              why: That keeps the chance of a defect at @{d} in @{N} for every draw, as if each relay were put back.
            - value: 1 - Z / T
              why: That is the chance of at least one defective. A sample with exactly one is still accepted.
            - value: (Z + W) / T
              why: That is the chance of zero or one defective, for which the box is accepted.
        verify: near(answer, sumOf(f(k) = combinations(n, k) * combinations(N - n, d - k), 2, d) / combinations(N, d))
        steps:
          - title: Count all possible samples
            text: |
              Every set of @{n} relays is equally likely.
              $$\binom{@{N}}{@{n}} = @{T}$$
          - title: Count the samples that pass
            text: |
              A passing sample is all good, or has one of the @{d} defective relays with @{n - 1} of the @{N - d} good ones.
              $$\binom{@{N - d}}{@{n}} + @{d}\binom{@{N - d}}{@{n - 1}} = @{Z + W}$$
          - title: Take the complement
            text: |
              Every other sample causes a rejection.
              $$1 - \frac{@{Z + W}}{@{T}} \approx @{fix(1 - (Z + W) / T, 3)}$$
        takeaway: Draws from a small lot change the odds as they go, so count combinations.
      - id: spread-from-frequencies
        title: Spread from a frequency table
        skill: 1
        kind: chain
        variants:
          - {F: [5, 2, 2, 1]}
          - {F: [1, 4, 4, 1]}
          - {F: [1, 1, 4, 4]}
        let:
          S: dot(F, [10, 20, 30, 40])
          m: S / 10
          Q: dot(F, [100, 400, 900, 1600])
          D: Q - 10 * m^2
        prompt: |
          A random sample of a utility's outages gave these durations.

          | Minutes | Outages |
          |---|---|
          | 10 | @{F[1]} |
          | 20 | @{F[2]} |
          | 30 | @{F[3]} |
          | 40 | @{F[4]} |

          The sample standard deviation of the duration is most nearly:
        choice:
          show: '@{fix(it, 1)} min'
          right: {value: sqrt(D / 9)}
          wrong:
            - value: sqrt(D / 10)
              why: That divides by all 10 outages. They are a sample, so the divisor is 9.
            - value: std([10, 20, 30, 40])
              why: That counts each duration once and ignores how often it occurred.
            - value: sqrt(D / 3)
              why: That takes the four rows of the table as the sample size. There are 10 outages.
        verify: 'near(answer, std(map(1:10, f(k) = k <= F[1] ? 10 : k <= F[1] + F[2] ? 20 : k <= 10 - F[4] ? 30 : 40)))'
        steps:
          - title: Weight each duration to find the mean
            text: |
              The counts add to 10, and each duration enters as often as it occurred.
              $$\bar x = \frac{@{10 * F[1]} + @{20 * F[2]} + @{30 * F[3]} + @{40 * F[4]}}{10} = @{m}$$
          - title: Weight the squared deviations the same way
            text: |
              The four durations differ from the mean by $@{[10, 20, 30, 40] - m}$. Square each and multiply by its count.
              $$@{F[1] * (10 - m)^2} + @{F[2] * (20 - m)^2} + @{F[3] * (30 - m)^2} + @{F[4] * (40 - m)^2} = @{D}$$
          - title: Use the divisor for a sample
            text: |
              Ten observations leave nine degrees of freedom.
              $$s = \sqrt{\frac{@{D}}{9}} \approx @{fix(sqrt(D / 9), 1)}\ \text{min}$$
        takeaway: In a frequency table, the sample size is the sum of the counts, not the number of rows.
      - id: redundant-link
        title: Reliability of a link with a backup
        skill: 2
        kind: chain
        variants:
          - {a: 0.9, b: 0.8, c: 0.7, d: 0.95}
          - {a: 0.85, b: 0.8, c: 0.6, d: 0.9}
          - {a: 0.9, b: 0.7, c: 0.8, d: 0.92}
        let:
          P: 1 - (1 - a * b) * (1 - c)
        prompt: |
          A trip signal is sent over two paths at once. The fiber path needs both its transmitter (reliability @{a}) and its repeater (@{b}). The radio path has reliability @{c}. Either path is enough, but both feed one relay (@{d}), which must work. Failures are independent. The probability of a successful trip is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: P * d}
          wrong:
            - value: a * b * c * d
              why: That requires all four parts to work, but either path is enough.
            - value: P
              why: That is the chance that the signal reaches the relay. The relay must work too.
            - value: (1 - (1 - a) * (1 - b) * (1 - c)) * d
              why: That treats the transmitter and repeater as backups for each other. The fiber path needs both.
        verify: 'bit(k, n) = mod(floor(k / 2^n), 2); w(k, n, p) = bit(k, n) * p + (1 - bit(k, n)) * (1 - p); f(k) = max(bit(k, 0) * bit(k, 1), bit(k, 2)) * bit(k, 3) * w(k, 0, a) * w(k, 1, b) * w(k, 2, c) * w(k, 3, d); near(answer, sumOf(f, 0, 15))'
        steps:
          - title: Reduce the path that has two parts
            text: |
              Both must work, so their reliabilities multiply.
              $$@{a} \times @{b} = @{a * b}$$
          - title: Combine the redundant paths
            text: |
              The signal is lost only if both paths fail.
              $$1 - (@{1 - a * b})(@{1 - c}) = @{P}$$
          - title: Include the shared part
            text: |
              The relay has no backup, so it is in series with everything else.
              $$@{P} \times @{d} \approx @{fix(P * d, 2)}$$
        takeaway: Multiply reliabilities for parts in series, and failure probabilities for parts in parallel.
  - id: conditions-and-counts
    title: Conditional Probability and Counts
    cards:
      - title: A condition shrinks the whole
        text: |
          Once you know that $B$ happened, only the outcomes inside $B$ count.
          $$P(A \mid B) = \frac{P(A \text{ and } B)}{P(B)}$$
          **Bayes' theorem** uses this to go from evidence back to a cause. Multiply each cause's probability by its chance of giving the evidence, then take one product's share of the total.

          Line X makes 80% of the parts with 1% bad, and line Y makes 20% with 6% bad. A bad part came from Y with probability
          $$\frac{0.2 \times 0.06}{0.8 \times 0.01 + 0.2 \times 0.06} = 0.6$$
      - title: Counting successes in fixed trials
        text: |
          For $n$ independent trials, each with probability $p$, the **binomial** distribution gives the chance of exactly $k$ successes.
          $$P(k) = \binom{n}{k}p^k(1 - p)^{n-k}$$
          The coefficient counts the places where they can fall. Exactly one of three parts, each bad with probability 0.2, is bad with probability $3(0.2)(0.8)^2 = 0.384$. For "two or more", subtract $P(0)$ and $P(1)$ from 1.
      - title: Counting events at a steady rate
        text: |
          Events that occur independently at a steady average rate follow a **Poisson** distribution. First scale the rate to the interval asked about, to get the expected count $\mu$.
          $$P(k) = \frac{\mu^k e^{-\mu}}{k!}$$
          With 2 alarms an hour, a half hour has $\mu = 1$, so it is quiet with probability $e^{-1} \approx 0.368$.
    problems:
      - id: exactly-two-bad
        title: An exact count of weak cells
        skill: 4
        variants:
          - {n: 8, p: 0.15}
          - {n: 10, p: 0.1}
          - {n: 12, p: 0.2}
        let:
          C: combinations(n, 2)
          W: p^2 * (1 - p)^(n - 2)
        prompt: |
          Each cell from a production line is weak with probability @{p}, independently of the others. What is the probability that a pack of @{n} cells holds exactly two weak ones?
        number:
          answer: C * W
          decimals: 3
          slips:
            - value: W
              why: That is the chance that two particular cells are the weak ones. Any of @{C} pairs could be.
            - value: C * p^2
              why: That leaves out the requirement that the other @{n - 2} cells are good.
        verify: near(answer, binomialCdf(2, n, p) - binomialCdf(1, n, p))
        steps:
          - title: Find the chance of one arrangement
            text: |
              Two given cells are weak and the other @{n - 2} are good.
              $$(@{p})^2(@{1 - p})^@{n - 2} \approx @{sig(W, 4)}$$
          - title: Count the arrangements
            text: |
              The weak pair can be any two of the cells.
              $$\binom{@{n}}{2} = @{C}$$
          - title: Add over the arrangements
            text: |
              They are equally likely and cannot overlap.
              $$@{C} \times @{sig(W, 4)} \approx @{fix(C * W, 3)}$$
        takeaway: A binomial probability is the chance of one arrangement times the number of arrangements.
      - id: passed-one-test
        title: What passing one test tells you
        skill: 3
        variants:
          - {a: 20, b: 12, u: 26}
          - {a: 25, b: 18, u: 33}
          - {a: 30, b: 15, u: 39}
        prompt: |
          Of a batch of prototypes, @{a}% fail a heat test, @{b}% fail a vibration test, and @{u}% fail at least one of the two. A prototype has passed the heat test. The probability that it fails the vibration test is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: (u - a) / (100 - a)}
          wrong:
            - value: (u - a) / 100
              why: That is a share of the whole batch. Only the @{100 - a}% that passed the heat test should be counted.
            - value: b / 100
              why: That assumes the two tests are independent, and these percentages show that they are not.
            - value: (a + b - u) / a
              why: That is the chance for a prototype that failed the heat test, not one that passed it.
        verify: near(answer * (100 - a) + (a + b - u), b)
        steps:
          - title: Find the share that fails only vibration
            text: |
              Take all the heat failures away from those that fail at least one test.
              $$@{u}\% - @{a}\% = @{u - a}\%$$
          - title: Find the share that meets the condition
            text: |
              The prototype is known to be among the $100\% - @{a}\% = @{100 - a}\%$ that pass the heat test.
          - title: Divide the part by the new whole
            text: |
              Every vibration-only failure lies within that group.
              $$\frac{@{u - a}}{@{100 - a}} \approx @{fix((u - a) / (100 - a), 3)}$$
        takeaway: A conditional probability divides by the chance of the condition, not by the whole population.
      - id: lightning-outages
        title: Outages over several months
        skill: 4
        kind: chain
        variants:
          - {r: 4.8, m: 3}
          - {r: 6, m: 4}
          - {r: 3, m: 6}
        let:
          mu: r * m / 12
          Z: exp(-mu)
        prompt: |
          Faults on a feeder follow a Poisson process with a constant average of @{r} per year. The probability of two or more faults in a @{m}-month period is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - Z * (1 + mu)}
          wrong:
            - value: 1 - Z
              why: That removes only the case of no faults, so it is the chance of one or more.
            - value: mu^2 * Z / 2
              why: That is exactly two faults. Three or more also count.
            - value: 1 - exp(-r) * (1 + r)
              why: That uses the mean for a whole year, not for @{m} months.
        verify: near(answer, integrate(f(t) = r^2 * t * exp(-r * t), 0, m / 12))
        steps:
          - title: Scale the rate to the period
            text: |
              The Poisson formula needs the expected count for the interval in question.
              $$\mu = @{r} \times \frac{@{m}}{12} = @{mu}$$
          - title: Find the two cases that fall short
            text: |
              Put $k = 0$ and $k = 1$ into $\mu^k e^{-\mu}/k!$.
              $$P(0) = e^{-@{mu}} \approx @{fix(Z, 4)}$$
              $$P(1) = @{mu}e^{-@{mu}} \approx @{fix(mu * Z, 4)}$$
          - title: Subtract them from one
            text: |
              This avoids adding the endless list of larger counts.
              $$1 - @{fix(Z, 4)} - @{fix(mu * Z, 4)} \approx @{fix(1 - Z * (1 + mu), 2)}$$
        takeaway: Match the Poisson mean to the interval before finding any probability.
      - id: which-supplier
        title: Tracing a failed capacitor
        skill: 3
        kind: chain
        variants:
          - {S: [50, 30, 20], D: [1, 2, 5]}
          - {S: [60, 25, 15], D: [2, 4, 6]}
          - {S: [45, 45, 10], D: [1, 3, 9]}
        let:
          J: S .* D / 10000
          T: sum(J)
        prompt: |
          A plant buys capacitors from three suppliers.

          | Supplier | Share | Defective |
          |---|---|---|
          | X | @{S[1]}% | @{D[1]}% |
          | Y | @{S[2]}% | @{D[2]}% |
          | Z | @{S[3]}% | @{D[3]}% |

          A capacitor picked at random is defective. The probability that it came from Z is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 'J[3] / T'}
          wrong:
            - value: J[3]
              why: That is the chance of being both from Z and defective. It must be divided by the chance of being defective.
            - value: D[3] / sum(D)
              why: That compares the defect rates as if the three suppliers had equal shares.
            - value: S[3] / 100
              why: That is Z's share before the defect is known. Its high defect rate makes it a likelier source.
        verify: near(answer / (1 - answer), S[3] * D[3] / (S[1] * D[1] + S[2] * D[2]))
        steps:
          - title: Find each route to a defective part
            text: |
              Multiply each supplier's share by its defect rate.
              $$\begin{aligned} @{S[1] / 100} \times @{D[1] / 100} &= @{J[1]} \\ @{S[2] / 100} \times @{D[2] / 100} &= @{J[2]} \\ @{S[3] / 100} \times @{D[3] / 100} &= @{J[3]} \end{aligned}$$
          - title: Find the overall defect rate
            text: |
              Every part comes from exactly one supplier, so the routes add.
              $$@{J[1]} + @{J[2]} + @{J[3]} = @{T}$$
          - title: Take one supplier's share of the defects
            text: |
              Bayes' theorem divides Z's route by the total.
              $$\frac{@{J[3]}}{@{T}} \approx @{fix(J[3] / T, 3)}$$
        takeaway: The likelihood of a source depends on both its share and its defect rate.
      - id: corrected-blocks
        title: A message sent in coded blocks
        skill: 4
        kind: chain
        variants:
          - {n: 15, p: 0.02, m: 10}
          - {n: 7, p: 0.03, m: 12}
          - {n: 31, p: 0.01, m: 6}
        let:
          Z: (1 - p)^n
          W: n * p * (1 - p)^(n - 1)
          G: Z + W
        prompt: |
          A channel flips each bit independently with probability @{p}. A @{n}-bit block is decoded correctly if at most one of its bits is flipped, and wrongly otherwise. The probability that a message of @{m} blocks has at least one wrongly decoded block is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - G^m}
          wrong:
            - value: 1 - G
              why: That is the chance that a single block fails. The message has @{m} chances to fail.
            - value: 1 - Z^m
              why: That counts any flipped bit as a failure, but each block survives one.
            - value: 1 - binomialCdf(1, n * m, p)
              why: That allows only one flipped bit in the entire message. Every block can correct one of its own.
        verify: 'q = sumOf(f(k) = binomialPmf(k, n, p), 2, n); near(answer, sumOf(g(k) = binomialPmf(k, m, q), 1, m))'
        steps:
          - title: Find the ways that one block survives
            text: |
              The number of flips in a block is binomial, and it may be 0 or 1.
              $$(@{1 - p})^@{n} \approx @{fix(Z, 5)}$$
              $$@{n}(@{p})(@{1 - p})^@{n - 1} \approx @{fix(W, 5)}$$
          - title: Add the two cases
            text: |
              They cannot both happen, so a block is correct with probability
              $$@{fix(Z, 5)} + @{fix(W, 5)} \approx @{fix(G, 5)}$$
          - title: Extend to the whole message
            text: |
              The blocks are independent. The message fails unless all @{m} are correct.
              $$1 - (@{fix(G, 5)})^@{m} \approx @{fix(1 - G^m, 3)}$$
        takeaway: With trials inside trials, solve the inner level and use its result as the probability for the outer one.
      - id: flagged-twice
        title: A chip that is flagged twice
        skill: 3
        kind: chain
        variants:
          - {p: 0.01, s: 0.9, f: 0.08}
          - {p: 0.02, s: 0.95, f: 0.09}
          - {p: 0.01, s: 0.8, f: 0.1}
        let:
          A: p * s^2
          B: (1 - p) * f^2
        prompt: |
          Of the chips on a line, @{pct(p)} are faulty. A tester flags @{pct(s)} of faulty chips and @{pct(f)} of good ones. Repeated tests of a chip are independent, given its condition. A random chip is tested twice and flagged both times. The probability that it is faulty is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: A / (A + B)}
          wrong:
            - value: p * s / (p * s + (1 - p) * f)
              why: That is the probability after one flag. The second flag is further evidence.
            - value: s^2
              why: That is the chance of two flags given a faulty chip, which is the condition reversed.
            - value: s^2 / (s^2 + f^2)
              why: That treats faulty and good chips as equally common, but only @{pct(p)} are faulty.
        verify: near(answer, iterate(g(x) = x * s / (x * s + (1 - x) * f), p, 2))
        steps:
          - title: Follow a faulty chip through both tests
            text: |
              It must be faulty to begin with, and then be caught twice.
              $$@{p} \times (@{s})^2 = @{A}$$
          - title: Follow a good chip through both tests
            text: |
              Two false alarms are rare, but good chips are common.
              $$@{1 - p} \times (@{f})^2 = @{B}$$
          - title: Compare the two explanations
            text: |
              These are the only ways to be flagged twice, so take the faulty share.
              $$\frac{@{A}}{@{A} + @{B}} \approx @{fix(A / (A + B), 2)}$$
        takeaway: When a fault is rare, false alarms can rival true ones even after a repeated test.
  - id: distributions-and-expectation
    title: Distributions and Expected Values
    cards:
      - title: Probability is area
        text: |
          For a continuous variable, a probability is an area under the **density** $f(x)$. The whole area is 1, which fixes any unknown constant. If $f(x) = kx$ from 0 to 2, then $2k = 1$, and $P(X < 1) = 1/4$.

          A part with a constant failure rate has an **exponential** life. With mean life $\theta$, it lasts beyond time $t$ with probability $e^{-t/\theta}$.
      - title: Using a normal table
        text: |
          Convert a value to the number of standard deviations that it lies from the mean.
          $$z = \frac{x - \mu}{\sigma}$$
          The table gives $\Phi(z)$, the area to the left of $z$. The right tail is $1 - \Phi(z)$, and by symmetry so is the area left of $-z$. With $\mu = 50$ and $\sigma = 4$, the value 54 has $z = 1$, and is exceeded with probability $1 - 0.8413 = 0.1587$.
      - title: Mean and variance
        text: |
          The **expected value** of any function of $X$ weights its values by their probabilities. Use a sum for a discrete variable, and an integral against the density for a continuous one.
          $$\text{Var}(X) = E[X^2] - (E[X])^2$$
          For **independent** variables, means add or subtract along with the variables, but variances always add. Standard deviations of 5 and 12 combine to $\sqrt{25 + 144} = 13$, for a sum or a difference.
    problems:
      - id: retry-variance
        title: Variance of a retry count
        skill: 6
        variants:
          - {P: [0.5, 0.3, 0.1, 0.1]}
          - {P: [0.2, 0.4, 0.3, 0.1]}
          - {P: [0.4, 0.2, 0.2, 0.2]}
        let:
          m: dot(P, [0, 1, 2, 3])
          Q: dot(P, [0, 1, 4, 9])
        prompt: |
          The number of retries $X$ that a packet needs has this distribution. What is the variance of $X$?

          | Retries | Probability |
          |---|---|
          | 0 | @{P[1]} |
          | 1 | @{P[2]} |
          | 2 | @{P[3]} |
          | 3 | @{P[4]} |
        number:
          answer: Q - m^2
          slips:
            - value: Q
              why: That is the mean of the square. The square of the mean must be subtracted.
            - value: Q - m
              why: That subtracts the mean without squaring it.
        verify: 'near(answer, sumOf(f(a) = sumOf(g(b) = P[a] * P[b] * (a - b)^2 / 2, 1, 4), 1, 4))'
        steps:
          - title: Find the expected count
            text: |
              Weight each count by its probability. Zero retries add nothing.
              $$@{P[2]} + 2(@{P[3]}) + 3(@{P[4]}) = @{m}$$
          - title: Find the expected square
            text: |
              Square the counts and leave the probabilities alone.
              $$@{P[2]} + 4(@{P[3]}) + 9(@{P[4]}) = @{Q}$$
          - title: Remove the square of the mean
            text: |
              What remains is the spread about the mean.
              $$@{Q} - @{m}^2 = @{Q - m^2}$$
        takeaway: Variance is the mean of the square less the square of the mean.
      - id: fails-in-window
        title: Failure within a window of time
        skill: 5
        variants:
          - {M: 8, a: 2, b: 6}
          - {M: 10, a: 5, b: 9}
          - {M: 5, a: 1, b: 4}
        prompt: |
          The life of an inverter is exponentially distributed with a mean of @{M} years. The probability that a new inverter fails between the ages of @{a} and @{b} years is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: exp(-a / M) - exp(-b / M)}
          wrong:
            - value: 1 - exp(-(b - a) / M)
              why: That holds for an inverter already known to be working at age @{a}. A new one may fail before then.
            - value: 1 - exp(-b / M)
              why: That includes the failures before age @{a}.
            - value: (b - a) / M
              why: That multiplies the failure rate by the time, which ignores that fewer and fewer inverters are left to fail.
        verify: near(answer, integrate(f(t) = exp(-t / M) / M, a, b))
        steps:
          - title: Find the chance of reaching the window
            text: |
              An exponential life outlasts a time $t$ with probability $e^{-t/@{M}}$.
              $$e^{-@{a / M}} \approx @{fix(exp(-a / M), 4)}$$
          - title: Find the chance of outlasting the window
            text: |
              The same rule at @{b} years gives
              $$e^{-@{b / M}} \approx @{fix(exp(-b / M), 4)}$$
          - title: Take the difference
            text: |
              Those that enter the window working and do not leave it working fail inside it.
              $$@{fix(exp(-a / M), 4)} - @{fix(exp(-b / M), 4)} \approx @{fix(exp(-a / M) - exp(-b / M), 3)}$$
        takeaway: The chance of failing in an interval is the drop in the survival probability across it.
      - id: density-with-constant
        title: A density with an unknown constant
        skill: 5
        kind: chain
        variants:
          - {L: 6, c: 4}
          - {L: 3, c: 1}
          - {L: 12, c: 9}
        let:
          T: L^3 / 6
          B: L * c^2 / 2 - c^3 / 3
        prompt: |
          The delay $X$ of a link, in milliseconds, has the density $f(x) = kx(@{L} - x)$ for $0 \le x \le @{L}$, and zero elsewhere. The probability that the delay exceeds @{c} ms is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - B / T}
          wrong:
            - value: B / T
              why: That is the area to the left of @{c}, the chance of a shorter delay.
            - value: (L - c) / L
              why: That treats all delays as equally likely, but this density peaks in the middle.
            - value: c * (L - c) / T
              why: That is the height of the density at @{c}. A probability is an area.
        verify: 'f(x) = x * (L - x); near(answer * integrate(f, 0, L), integrate(f, c, L))'
        steps:
          - title: Fix the constant from the total area
            text: |
              The area from 0 up to $x$ is $k(@{L / 2}x^2 - x^3/3)$, and it must reach 1 at $x = @{L}$.
              $$k(@{L^3 / 2} - @{L^3 / 3}) = 1$$
              So $k = 1/@{T}$.
          - title: Find the area below the limit
            text: |
              Put $x = @{c}$ into the same expression.
              $$\frac{@{L * c^2 / 2} - @{frac(c^3, 3)}}{@{T}} \approx @{fix(B / T, 3)}$$
          - title: Take what remains
            text: |
              Longer delays make up the rest of the area.
              $$1 - @{fix(B / T, 3)} \approx @{fix(1 - B / T, 2)}$$
        takeaway: Scale a density to a total area of 1 before reading any probability from it.
      - id: off-center-process
        title: Rejects from an off-center process
        skill: 5
        kind: chain
        variants:
          - {R: 1000, t: 2, m: 1004, s: 16}
          - {R: 200, t: 3, m: 202, s: 4}
          - {R: 400, t: 2, m: 402, s: 4}
        let:
          hi: R * (1 + t / 100)
          lo: R * (1 - t / 100)
          a: (hi - m) / s
          b: (m - lo) / s
          U: 1 - normalCdf(a)
          W: 1 - normalCdf(b)
        prompt: |
          Resistors sold as @{R} Ω ± @{t}% come from a normal process with mean @{m} Ω and standard deviation @{s} Ω. The table gives the standard normal cumulative distribution.

          | $z$ | $\Phi(z)$ |
          |---|---|
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
          | 2.5 | 0.9938 |

          The fraction out of tolerance is most nearly:
        choice:
          show: '@{pct(it, 1)}'
          right: {value: U + W}
          wrong:
            - value: U
              why: That counts only the resistors above @{hi} Ω. Some also fall below @{lo} Ω.
            - value: 2 * U
              why: That doubles the upper tail. The mean is off center, so the lower tail is smaller.
            - value: 2 * W
              why: That doubles the lower tail. The mean is nearer the upper limit, so more are lost there.
        verify: near(1 - answer, integrate(f(x) = exp(-(x - m)^2 / (2 * s^2)) / (s * sqrt(2 * pi)), R - R * t / 100, R + R * t / 100), 0.00001)
        steps:
          - title: Standardize both limits
            text: |
              The limits are @{lo} Ω and @{hi} Ω. Measure them from the process mean, not the marked value.
              $$z_1 = \frac{@{lo} - @{m}}{@{s}} = -@{b}$$
              $$z_2 = \frac{@{hi} - @{m}}{@{s}} = @{a}$$
          - title: Find each tail
            text: |
              By symmetry, the area below $-@{b}$ equals the area above @{b}.
              $$1 - @{fix(1 - W, 4)} = @{fix(W, 4)}$$
              $$1 - @{fix(1 - U, 4)} = @{fix(U, 4)}$$
          - title: Add the two kinds of reject
            text: |
              A resistor cannot be both too low and too high.
              $$@{fix(W, 4)} + @{fix(U, 4)} \approx @{pct(U + W, 1)}$$
        takeaway: When a process is off center, its two tails differ and must be found separately.
      - id: mean-power-random-voltage
        title: Mean power from a random voltage
        skill: 6
        kind: chain
        variants:
          - {M: 12, R: 4}
          - {M: 30, R: 10}
          - {M: 18, R: 6}
        prompt: |
          The voltage across a @{R} Ω resistor is a random variable with density $f(v) = kv$ for $0 \le v \le @{M}$ V, and zero elsewhere. The expected power in the resistor is most nearly:
        choice:
          show: '@{fix(it, 0)} W'
          right: {value: M^2 / 2 / R}
          wrong:
            - value: (2 * M / 3)^2 / R
              why: That squares the mean voltage. Power needs the mean of the square, which is larger by the variance.
            - value: M^2 / 3 / R
              why: That is the result for a uniform density. This one favors the higher voltages.
            - value: M^2 / 18 / R
              why: That uses the variance, which gives only the power of the fluctuation about the mean.
        verify: near(answer, integrate(p(v) = v * v^2 / R, 0, M) / integrate(f(v) = v, 0, M))
        steps:
          - title: Normalize the density
            text: |
              Its graph is a triangle of area $k(@{M})^2/2$, which must be 1. So $k = 1/@{M^2 / 2}$.
          - title: Find the mean of the squared voltage
            text: |
              Power is $v^2/R$, so weight $v^2$ by the density.
              $$E[V^2] = \int_0^{@{M}} \frac{v^3}{@{M^2 / 2}}\,dv$$
              $$\frac{@{M}^4}{4(@{M^2 / 2})} = @{M^2 / 2}\ \text{V}^2$$
          - title: Convert to power
            text: |
              The resistance is a constant, so it comes outside the average.
              $$E[P] = \frac{@{M^2 / 2}}{@{R}} = @{M^2 / 2 / R}\ \text{W}$$
        takeaway: The expected value of a square is not the square of the expected value.
      - id: timing-race
        title: A race between two signals
        skill: 6
        kind: chain
        variants:
          - {a: 400, s: 40, b: 500, t: 30}
          - {a: 620, s: 24, b: 665, t: 18}
          - {a: 300, s: 16, b: 350, t: 12}
        let:
          sd: hypot(s, t)
          z: (b - a) / sd
        prompt: |
          A data edge arrives after a mean of @{a} ps, with standard deviation @{s} ps. A clock edge arrives after a mean of @{b} ps, with standard deviation @{t} ps. The two times are normal and independent. The table gives the standard normal cumulative distribution.

          | $z$ | $\Phi(z)$ |
          |---|---|
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
          | 2.5 | 0.9938 |
          | 3.0 | 0.9987 |

          The probability that the data arrives after the clock is most nearly:
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - normalCdf(z)}
          wrong:
            - value: 1 - normalCdf((b - a) / (s + t))
              why: That adds the standard deviations. For independent times, it is the variances that add.
            - value: 1 - normalCdf((b - a) / s)
              why: That holds the clock at its mean, but the clock's time varies too.
            - value: 2 - 2 * normalCdf(z)
              why: That counts both tails. An unusually wide gap between the edges does not make the data late.
        verify: near(answer, integrate(f(x) = exp(-(x - a)^2 / (2 * s^2)) / (s * sqrt(2 * pi)) * normalCdf(x, b, t), a - 8 * s, a + 8 * s), 0.0001)
        steps:
          - title: Describe the race with one variable
            text: |
              Let the margin be clock time minus data time. It is normal with mean $@{b} - @{a} = @{b - a}$ ps, and the data is late when it is negative.
          - title: Find the spread of the margin
            text: |
              Either edge can shrink the margin, so the variances add even in a difference.
              $$\sigma = \sqrt{@{s}^2 + @{t}^2} = @{sd}\ \text{ps}$$
          - title: Find the area below zero
            text: |
              Zero is $@{b - a}/@{sd} = @{z}$ standard deviations below the mean. By symmetry, that tail is
              $$1 - @{fix(normalCdf(z), 4)} \approx @{fix(1 - normalCdf(z), 3)}$$
        takeaway: To compare two independent normal variables, subtract their means and add their variances.
