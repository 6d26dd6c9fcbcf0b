skills:
  - Describe the center, spread and shape of a sample proportion
  - Check conditions and build an interval for one proportion
  - Interpret an interval and link its width to confidence and sample size
  - State hypotheses and find the z statistic for one proportion
  - Interpret a p-value and conclude in context
  - Identify Type I and Type II errors and what raises power
lessons:
  - id: estimating-a-proportion
    title: Estimating a Proportion
    cards:
      - title: How a sample proportion varies
        text: |
          Over many random samples, the sample proportion $\hat{p}$ centers on the true $p$, so it is **unbiased**. Its **variability** is a separate matter, set by the sample size.
          $$\sigma_{\hat{p}} = \sqrt{\frac{p(1 - p)}{n}}$$
          Its shape is roughly normal if $np$ and $n(1 - p)$ are both at least 10. Otherwise its tail points away from the nearer of 0 and 1.

          With $p = 0.2$ and $n = 100$, the standard deviation is 0.04, so $\hat{p} = 0.28$ has a z-score of 2.
      - title: Three conditions for an interval
        text: |
          - **Random:** the data come from a random sample, so that the estimate is unbiased.
          - **10%:** a sample drawn without replacement is at most a tenth of the population, so that the standard error formula holds.
          - **Large counts:** the sample has at least 10 successes and 10 failures, so that $\hat{p}$ is roughly normal.

          The guideline of 30 observations is for means. It has no role with proportions.
      - title: Estimate plus or minus a margin
        text: |
          Since $p$ is unknown, the **standard error** uses $\hat{p}$ in its place. Multiplying by the critical value $z^*$ gives the **margin of error**.
          $$\hat{p} \pm z^*\sqrt{\frac{\hat{p}(1 - \hat{p})}{n}}$$
          For 95% confidence, each tail holds 2.5%, so $z^* = 1.96$. If 240 of 600 people agree, then $\hat{p} = 0.4$ and the margin is
          $$1.96\sqrt{\frac{0.4(0.6)}{600}} \approx 0.039$$
          The interval runs from 0.361 to 0.439.
    problems:
      - id: four-polling-methods
        title: Four ways of polling
        skill: 1
        prompt: |
          In a town, the true proportion of adults who own a bicycle is 0.40. Each boxplot shows the estimates from many simulated uses of one polling method. Match each method to its description.
        figures:
          - alt: Four symmetric boxplots. P runs from 0.35 to 0.85, Q from 0.34 to 0.46, R from 0.54 to 0.66, and S from 0.15 to 0.65.
            plot: |
              x 0.1..0.9 "Estimate" step=0.1
              box 0.35 0.52 0.60 0.68 0.85 "P"
              box 0.34 0.38 0.40 0.42 0.46 "Q"
              box 0.54 0.58 0.60 0.62 0.66 "R"
              box 0.15 0.32 0.40 0.48 0.65 "S"
        match:
          - left: Method P
            right: Biased, high variability
            why: Its estimates center on 0.60 and are widely scattered.
          - left: Method Q
            right: Unbiased, low variability
            why: Its estimates cluster tightly around the true 0.40.
          - left: Method R
            right: Biased, low variability
            why: Its estimates agree with one another, but all are too high.
          - left: Method S
            right: Unbiased, high variability
            why: Single estimates can miss badly, but they center on 0.40.
        steps:
          - title: Compare each center with the truth
            text: |
              Bias concerns where estimates land on average. Q and S center on 0.40, while P and R center on 0.60.
          - title: Compare the widths
            text: |
              Variability concerns how much estimates differ from each other. Q and R each span 0.12, while P and S each span 0.50.
          - title: Think of a poll behind each pattern
            text: |
              R behaves like a large sample from a bad list, and S like a small random sample. More data would improve S, but it would not move R toward 0.40.
        takeaway: Bias is about the center of a sampling distribution, and variability is about its spread.
      - id: helmet-margin
        title: A margin of error from counts
        skill: 2
        variants:
          - {k: 175, n: 250, C: 95, z: 1.96}
          - {k: 144, n: 400, C: 99, z: 2.576}
          - {k: 88, n: 160, C: 90, z: 1.645}
        let:
          p: k / n
          se: sqrt(p * (1 - p) / n)
        prompt: |
          In a random sample of @{n} of a state's many thousands of registered boats, @{k} carry a fire extinguisher. Find the margin of error, as a decimal, of a @{C}% confidence interval for the proportion of all its registered boats that carry one. Use $z^* = @{z}$.
        number:
          answer: z * se
          decimals: 3
          slips:
            - value: se
              why: That is the standard error. The margin of error is $z^*$ times as large.
            - value: 2 * z * se
              why: That is the full width of the interval. The margin reaches from the center to one end.
        verify: near(2 * normalCdf(answer * n, 0, sqrt(k * (n - k) / n)) - 1, C / 100, 0.001)
        steps:
          - title: Find the point estimate
            text: |
              The sample proportion is $\hat{p} = @{k}/@{n} = @{p}$. With @{k} successes and @{n - k} failures, a normal model is suitable.
          - title: Estimate how much it varies
            text: |
              The true proportion is unknown, so $\hat{p}$ stands in for it.
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} \approx @{fix(se, 4)}$$
          - title: Reach out far enough for the confidence level
            text: |
              The middle @{C}% of a normal curve lies within @{z} standard deviations of its center.
              $$@{z}(@{fix(se, 4)}) \approx @{fix(z * se, 3)}$$
        takeaway: A margin of error is a critical value times a standard error, and it is half the interval's width.
      - id: failed-condition
        title: Checking an audit's conditions
        skill: 2
        variants:
          - {N: 9000, n: 150, k: 144, how: 'a simple random sample of', key: counts}
          - {N: 700, n: 120, k: 84, how: 'a simple random sample of', key: tenth}
          - {N: 2000, n: 28, k: 16, how: 'a simple random sample of', key: none}
          - {N: 6000, n: 200, k: 170, how: 'the most recent', key: chance}
        prompt: |
          An auditor wants a z interval for the proportion of a company's @{commas(N)} invoices that were paid on time. She examines @{how} @{n} invoices and finds that @{k} were paid on time. Which condition for the interval, if any, is not met?
        choice:
          pick: key
          options:
            - id: chance
              text: The random condition
              why: She took a simple random sample. Random assignment is needed only in experiments.
            - id: tenth
              text: The 10% condition
              why: The sample should be at most 10% of the population, not at least, and @{n} is under @{N / 10}.
            - id: counts
              text: The large counts condition
              why: There are @{k} successes and @{n - k} failures. Both are at least 10, which is all that this condition asks.
            - id: none
              text: All three conditions are met
              why: 'A large sample is not enough. Here @{key == "counts" ? "only 6 invoices were late" : key == "tenth" ? "it is more than a tenth of all the invoices" : "the invoices were not chosen by chance"}.'
        steps:
          - title: Check how the invoices were chosen
            text: |
              @{key == "chance" ? "The most recent invoices are a convenience sample and may differ from older ones, so the random condition fails." : "A simple random sample meets the random condition."}
          - title: Compare the sample with the population
            text: |
              A tenth of @{commas(N)} is @{N / 10}. The sample of @{n} is @{n > N / 10 ? "larger, so the 10% condition fails" : "smaller, so the 10% condition holds"}.
          - title: Count both outcomes
            text: |
              There are @{k} on time and $@{n} - @{k} = @{n - k}$ late. @{n - k < 10 ? "The late count is under 10, so the large counts condition fails." : "Both reach 10, so the large counts condition holds."}
        takeaway: Check the selection method, the sample's share of the population, and the counts of both outcomes.
      - id: shape-of-proportion
        title: The distribution of a sample proportion
        skill: 1
        kind: chain
        variants:
          - {p: 0.96, n: 60, what: arrive on time, key: left}
          - {p: 0.03, n: 100, what: arrive damaged, key: right}
          - {p: 0.15, n: 400, what: need a signature, key: normal}
        let:
          sd: sqrt(p * (1 - p) / n)
        prompt: |
          Of the millions of parcels that a carrier handles, @{pct(p)} @{what}. Let $\hat{p}$ be the proportion that do so in a random sample of @{n} parcels. Which best describes the shape and standard deviation (SD) of the sampling distribution of $\hat{p}$?
        choice:
          pick: key
          options:
            - id: left
              text: Skewed left, with SD @{fix(sd, 3)}
              why: A left tail appears when $\hat{p}$ is crowded against 1. Here it is centered at @{p}.
            - id: right
              text: Skewed right, with SD @{fix(sd, 3)}
              why: A marked right tail needs a small expected number of successes, but here it is @{round(n * p, 1)}.
            - id: normal
              text: Roughly normal, with SD @{fix(sd, 3)}
              why: A sample of 30 or more is not the test for proportions. One expected count is only @{round(n * min(p, 1 - p), 1)}.
            - id: tally
              text: Roughly normal, with SD @{fix(n * sd, 3)}
              why: That is the SD of the count of parcels. A proportion lies between 0 and 1, so it cannot vary that much.
        verify: 'sk = sumOf(f(k) = (k - n * p)^3 * binomialPmf(k, n, p), 0, min(n, 120)) / (n * p * (1 - p))^1.5; answer == (sk > 0.3 ? "right" : sk < -0.3 ? "left" : "normal")'
        steps:
          - title: Find both expected counts
            text: |
              A sample should have $@{n}(@{p}) = @{round(n * p, 1)}$ successes and $@{n}(@{fix(1 - p, 2)}) = @{round(n * (1 - p), 1)}$ failures on average.
          - title: Judge the shape from the smaller count
            text: |
              @{key == "normal" ? "Both are well over 10, so the proportion has room to vary on each side, and its shape is roughly normal." : key == "left" ? "The failures are far under 10. Sample proportions pile up near their ceiling of 1 and trail off to the left." : "The successes are far under 10. Sample proportions pile up near their floor of 0 and trail off to the right."}
          - title: Find the spread
            text: |
              This formula holds whatever the shape, since the sample is a tiny part of all parcels.
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} \approx @{fix(sd, 3)}$$
        takeaway: The shape of a sample proportion depends on the expected counts, not on the sample size alone.
      - id: interval-for-a-total
        title: From a sample to a number of trees
        skill: 2
        kind: chain
        variants:
          - {N: 20000, n: 400, k: 80, C: 90}
          - {N: 15000, n: 300, k: 75, C: 95}
          - {N: 30000, n: 600, k: 240, C: 90}
        let:
          p: k / n
          se: round(sqrt(p * (1 - p) / n), 4)
          z: round(normalInv(0.5 + C / 200), 3)
          one: round(normalInv(C / 100), 3)
        prompt: |
          A city has @{commas(N)} street trees. In a random sample of @{n} of them, @{k} need pruning. Which is closest to a @{C}% confidence interval for the **number** of the city's street trees that need pruning?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 1.282 | 0.900 |
          | 1.645 | 0.950 |
          | 1.960 | 0.975 |
        choice:
          show: '@{commas(it[1])} to @{commas(it[2])}'
          right: {value: 'N * [p - z * se, p + z * se]'}
          wrong:
            - value: N * [p - one * se, p + one * se]
              why: That uses $z = @{one}$, which leaves @{100 - C}% in each tail. The @{100 - C}% should be shared between the two.
            - value: N * [p - se, p + se]
              why: That goes only one standard error each way, which gives about 68% confidence.
            - value: N * (p + [-1, 1] * z * sqrt(p * (1 - p) / N))
              why: That puts the population size in the standard error. Precision comes from the @{n} trees examined.
        verify: near(mean(answer) / N, k / n) and near(normalCdf(answer[2] * n / N, k, sqrt(k * (n - k) / n)), 0.5 + C / 200, 0.001)
        steps:
          - title: Estimate the proportion and its standard error
            text: |
              The sample gives $\hat{p} = @{k}/@{n} = @{p}$. It is random, under 10% of the trees, and has large counts.
              $$\sqrt{\frac{@{p}(@{1 - p})}{@{n}}} = @{se}$$
          - title: Choose the critical value
            text: |
              Each tail holds @{(100 - C) / 2}%, so the area to the left of $z^*$ is @{fix(0.5 + C / 200, 3)}, and $z^* = @{z}$. The margin is $@{z}(@{se}) = @{round(z * se, 4)}$.
          - title: Scale both ends up to the city
            text: |
              The proportion is plausibly between @{round(p - z * se, 4)} and @{round(p + z * se, 4)}.
              $$\begin{aligned} @{round(p - z * se, 4)}(@{commas(N)}) &= @{commas(N * (p - z * se))} \\ @{round(p + z * se, 4)}(@{commas(N)}) &= @{commas(N * (p + z * se))} \end{aligned}$$
        takeaway: To estimate a population count, build the interval for the proportion and multiply both ends by the population size.
      - id: misleading-poll
        title: A poll that points the wrong way
        skill: 1
        kind: chain
        variants:
          - {p: 0.54, n: 350, z: 1.5}
          - {p: 0.55, n: 396, z: 2}
          - {p: 0.53, n: 277, z: 1}
        let:
          sd: sqrt(p * (1 - p) / n)
          A: round(normalCdf(z), 4)
        prompt: |
          In a large state, @{pct(p)} of voters support a ballot measure. A pollster will survey a random sample of @{n} voters. Which is closest to the probability that fewer than half of the sample support the measure? Use a normal approximation.

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 0.1 | 0.5398 |
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - A}
          wrong:
            - value: A
              why: That is the probability that the sample shows a majority in favor.
            - value: 2 * (1 - A)
              why: That counts both tails, but only a low sample proportion puts support under half.
            - value: 1 - 0.5398
              why: That leaves $n$ out of the standard deviation, which gives a z-score near $-0.1$.
        verify: near(answer, normalCdf(n / 2, n * p, sqrt(n * p * (1 - p))), 0.01)
        steps:
          - title: Describe the sampling distribution
            text: |
              Both expected counts are far above 10, so $\hat{p}$ is roughly normal with mean @{p} and standard deviation
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} \approx @{fix(sd, 4)}$$
          - title: Standardize the halfway mark
            text: |
              The event is $\hat{p} < 0.5$, and 0.5 lies below the mean.
              $$z = \frac{0.5 - @{p}}{@{fix(sd, 4)}} \approx @{fix(-z, 1)}$$
          - title: Take the lower tail
            text: |
              By symmetry it equals the area above $z = @{fix(z, 1)}$.
              $$1 - @{A} \approx @{fix(1 - A, 2)}$$
        takeaway: For a probability about a sample proportion, center on the true proportion and use the spread for that sample size.
  - id: intervals-and-hypotheses
    title: Reading Intervals, Setting Up Tests
    cards:
      - title: Confidence belongs to the method
        text: |
          A confidence **interval** gives the plausible values of a parameter. From the interval 0.36 to 0.44, we are 95% confident that between 36% and 44% of the population agree. A claim of 50% is not plausible, but a claim of 42% is.

          The confidence **level** describes the long run. If many random samples were taken and an interval built from each, about 95% of those intervals would capture the true proportion. It allows for chance in sampling, and not for bias.
      - title: What sets the margin
        text: |
          The estimate is an interval's midpoint, and the margin $m$ is half its width. The margin grows in proportion to $z^*$ and shrinks with $\sqrt{n}$, so halving it takes four times the sample. Solving for the sample size gives
          $$n = \left(\frac{z^*}{m}\right)^2 \hat{p}(1 - \hat{p})$$
          With no advance estimate, use 0.5, which demands the most. For a margin of 0.1 at 95% confidence, $19.6^2(0.25) = 96.04$. Always round **up**, here to 97.
      - title: Test a claim by assuming it
        text: |
          Hypotheses are about the parameter, and they are set before the data are seen. The null is $H_0\colon p = p_0$. The alternative uses $<$, $>$ or $\ne$, according to the question asked.

          A test assumes that the null is true, so its standard deviation uses $p_0$, not $\hat{p}$.
          $$z = \frac{\hat{p} - p_0}{\sqrt{p_0(1 - p_0)/n}}$$
          For 60 heads in 100 tosses of a supposedly fair coin,
          $$z = \frac{0.6 - 0.5}{\sqrt{0.25/100}} = 2$$
    problems:
      - id: plan-the-sample
        title: Planning a survey's size
        skill: 3
        variants:
          - {m: 0.03, C: 95, z: 1.96}
          - {m: 0.025, C: 90, z: 1.645}
          - {m: 0.035, C: 99, z: 2.576}
        let:
          raw: (z / m)^2 / 4
        prompt: |
          A large county wants to estimate the proportion of its households that keep an emergency kit, with @{C}% confidence and a margin of error of at most @{m}. It has no idea what the proportion is. What is the smallest sample size that guarantees this margin? Use $z^* = @{z}$.
        number:
          answer: ceil(raw)
          slips:
            - value: floor(raw)
              why: Rounding down leaves the margin slightly above @{m}. A required sample size is rounded up.
            - value: ceil(raw / z)
              why: That forgets to square $z^*$ when squaring both sides.
        verify: z * sqrt(0.25 / answer) <= m and z * sqrt(0.25 / (answer - 1)) > m
        steps:
          - title: Plan for the worst case
            text: |
              The product $\hat{p}(1 - \hat{p})$ is greatest at $\hat{p} = 0.5$. A sample that is big enough there is big enough for any result.
          - title: Solve the margin for the sample size
            text: |
              The root of $0.5(0.5)$ is 0.5, so the requirement is
              $$\frac{@{z}(0.5)}{\sqrt{n}} \le @{m}$$
              Isolate $\sqrt{n}$ and square.
              $$n \ge \left(\frac{@{z / 2}}{@{m}}\right)^2 \approx @{fix(raw, 1)}$$
          - title: Round in the safe direction
            text: |
              A sample of @{commas(floor(raw))} falls just short, so the county needs @{commas(ceil(raw))} households.
        takeaway: With no prior estimate, plan with 0.5 and round the sample size up.
      - id: choose-hypotheses
        title: Hypotheses about missed appointments
        skill: 4
        variants:
          - {p: 0.18, k: 35, n: 250, ask: has changed, key: two}
          - {p: 0.24, k: 57, n: 300, ask: has fallen, key: less}
          - {p: 0.12, k: 18, n: 200, ask: has risen, key: more}
        prompt: |
          Last year, @{pct(p)} of a hospital's appointments were missed. A manager sets out to test whether that rate @{ask} under a new booking system. In a random sample of @{n} appointments under the new system, @{k} were missed. Let $p$ be the true rate under the new system. Which is the correct alternative hypothesis?
        choice:
          pick: key
          options:
            - id: two
              text: $H_a\colon p \ne @{p}$
              why: That looks for a change either way, but the manager asked only whether the rate @{ask}.
            - id: less
              text: $H_a\colon p < @{p}$
              why: That takes its direction from the sample. The question, set beforehand, was whether the rate @{ask}.
            - id: more
              text: $H_a\colon p > @{p}$
              why: That looks only for an increase, but the manager asked whether the rate @{ask}.
            - id: stat
              text: $H_a\colon p \ne @{k / n}$
              why: The value @{k / n} is the sample result. Hypotheses use the benchmark that was known before sampling.
        steps:
          - title: State what no change would mean
            text: |
              If the new system makes no difference, the rate is still last year's, so the null is $H_0\colon p = @{p}$.
          - title: Take the direction from the question
            text: |
              The manager asked whether the rate @{ask}. So the alternative says that $p$ is @{key == "two" ? "different from" : key == "less" ? "less than" : "greater than"} @{p}.
          - title: Keep the sample out of the hypotheses
            text: |
              The result $@{k}/@{n} = @{k / n}$ is evidence to be weighed. Letting it choose the direction would make false alarms more likely.
        takeaway: The research question sets the alternative hypothesis, and the data never do.
      - id: meaning-of-the-level
        title: What the confidence level means
        skill: 3
        prompt: |
          From a random sample of 500 of a utility's customers, a 95% confidence interval for the proportion of all its customers who pay online is 0.62 to 0.70. Suppose that many more random samples of 500 were taken, and a 95% interval were built from each. Which result should be expected?
        choice:
          right: About 95% of the intervals contain the population proportion
          wrong:
            - text: About 95% of the sample proportions are from 0.62 to 0.70
              why: Sample proportions center on the true value. This interval centers on 0.66, which may be off to one side.
            - text: About 95% of the intervals contain the first estimate, 0.66
              why: The method aims at the parameter. The value 0.66 has a sampling error of its own.
            - text: About 95% of the intervals contain their own sample proportion
              why: Every interval is centered on its own sample proportion, so all of them contain it.
        steps:
          - title: Separate what is fixed from what varies
            text: |
              The proportion of all customers who pay online is one fixed number. Each new sample gives a new $\hat{p}$, and so a new interval.
          - title: See when an interval succeeds
            text: |
              In about 95% of samples, $\hat{p}$ lands within one margin of error of the truth. Exactly then, the interval around $\hat{p}$ reaches the truth.
          - title: Give the first interval no special status
            text: |
              The interval 0.62 to 0.70 is just one of the many. If the truth were 0.62, only about half of new sample proportions would fall inside it.
        takeaway: The confidence level is the long-run rate at which the method captures the parameter.
      - id: z-for-a-claim
        title: Testing a germination claim
        skill: 4
        kind: chain
        variants:
          - {p: 0.90, n: 225, bad: 36}
          - {p: 0.80, n: 400, bad: 100}
          - {p: 0.75, n: 300, bad: 96}
        let:
          h: (n - bad) / n
          sd: round(sqrt(p * (1 - p) / n), 4)
        prompt: |
          A supplier claims that @{pct(p)} of the seeds in a huge shipment will germinate. A grower plants a random sample of @{n}, and @{bad} of them fail to germinate. She tests $H_0\colon p = @{p}$ against $H_a\colon p < @{p}$, where $p$ is the proportion that will germinate. What is the test statistic?
        choice:
          show: '$z = @{fix(it, 2)}$'
          right: {value: (h - p) / sd}
          wrong:
            - value: (h - p) / sqrt(h * (1 - h) / n)
              why: That uses $\hat{p}$ in the denominator, as an interval does. A test uses the null value.
            - value: (p - h) / sd
              why: That subtracts in the wrong order, or tests the failure rate. Germination fell short of the claim, so $z$ is negative.
            - value: (h - p) / sqrt(p * (1 - p))
              why: That leaves the sample size out of the standard deviation.
        verify: near(n * p + answer * sqrt(n * p * (1 - p)), n - bad)
        steps:
          - title: Match the statistic to the parameter
            text: |
              The hypotheses concern seeds that germinate, but the count given is of failures.
              $$\hat{p} = \frac{@{n} - @{bad}}{@{n}} = @{h}$$
          - title: Find the spread if the claim is true
            text: |
              The test assumes that $p = @{p}$, so that value goes in the formula.
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} = @{sd}$$
          - title: Standardize the shortfall
            text: |
              Take the observed value minus the claimed one.
              $$z = \frac{@{h} - @{p}}{@{sd}} = @{fix((h - p) / sd, 2)}$$
        takeaway: A one-proportion test measures the gap with the standard deviation that the null hypothesis implies.
      - id: size-from-interval
        title: The sample behind an interval
        skill: 3
        kind: chain
        variants:
          - {lo: 0.16, hi: 0.24, C: 95, z: 1.96}
          - {lo: 0.67, hi: 0.73, C: 90, z: 1.645}
          - {lo: 0.20, hi: 0.30, C: 99, z: 2.576}
        let:
          p: round((lo + hi) / 2, 2)
          m: round((hi - lo) / 2, 2)
          V: round(p * (1 - p), 4)
          n: (z / m)^2 * V
        prompt: |
          A report gives @{lo} to @{hi} as a @{C}% one-proportion z interval for the share of a country's adults who grow some of their own food. The critical value was @{z}. Which is closest to the number of adults in the random sample?
        choice:
          show: '@{commas(it)}'
          right: {value: n}
          wrong:
            - value: n / 4
              why: That uses the whole width of the interval as the margin of error.
            - value: (z / m)^2 / 4
              why: That uses the planning value 0.5. This interval reveals the actual sample proportion, @{p}.
            - value: n / z
              why: That forgets to square the critical value when removing the square root.
        verify: c = (lo + hi) / 2; near(c + z * sqrt(c * (1 - c) / answer), hi)
        steps:
          - title: Take the interval apart
            text: |
              Its midpoint is the sample proportion, @{fix(p, 2)}. The distance to either end is the margin, $@{hi} - @{fix(p, 2)} = @{m}$.
          - title: Write the margin with the size unknown
            text: |
              Here $\hat{p}(1 - \hat{p}) = @{V}$, so
              $$@{m} = @{z}\sqrt{\frac{@{V}}{n}}$$
          - title: Square and rearrange
            text: |
              Squaring both sides frees $n$ from the root. Multiply by $n$ and divide by the squared margin.
              $$n = \frac{@{z}^2(@{V})}{@{m}^2} \approx @{round(n)}$$
        takeaway: An interval's midpoint and half-width give the estimate and margin, and those determine the sample size.
      - id: new-level-new-size
        title: Changing the level and the sample
        skill: 3
        kind: chain
        variants:
          - {m: 0.060, C1: 90, z1: 1.645, C2: 99, z2: 2.576, k: 4}
          - {m: 0.090, C1: 95, z1: 1.96, C2: 99, z2: 2.576, k: 9}
          - {m: 0.080, C1: 99, z1: 2.576, C2: 95, z2: 1.96, k: 3}
        prompt: |
          A pilot survey estimates the proportion of a state's teachers who have a second job. Its @{C1}% confidence interval ($z^* = @{z1}$) has a margin of error of @{m}. The full survey will sample @{k} times as many teachers and report a @{C2}% interval ($z^* = @{z2}$). If the sample proportion stays the same, what will the new margin of error be?
        choice:
          show: '@{fix(it, 3)}'
          right: {value: m * z2 / z1 / sqrt(k)}
          wrong:
            - value: m * z2 / z1 / k
              why: That divides by @{k}. The sample size is under a square root, so divide by $\sqrt{@{k}}$.
            - value: m * C2 / C1 / sqrt(k)
              why: That scales by the confidence levels. The margin is proportional to the critical value, not to the percent.
            - value: m * z1 / z2 / sqrt(k)
              why: That turns the ratio of critical values upside down. Higher confidence needs a wider interval.
        verify: n = z1^2 * 0.21 / m^2; near(answer, z2 * sqrt(0.21 / (k * n)))
        steps:
          - title: Recover the pilot's standard error
            text: |
              A margin is a critical value times a standard error.
              $$\frac{@{m}}{@{z1}} \approx @{fix(m / z1, 4)}$$
          - title: Adjust for the larger sample
            text: |
              The standard error has $\sqrt{n}$ in its denominator.
              $$\frac{@{fix(m / z1, 4)}}{\sqrt{@{k}}} \approx @{fix(m / z1 / sqrt(k), 4)}$$
          - title: Apply the new critical value
            text: |
              A @{C2}% interval reaches @{z2} standard errors each way.
              $$@{z2}(@{fix(m / z1 / sqrt(k), 4)}) \approx @{fix(m * z2 / z1 / sqrt(k), 3)}$$
        takeaway: A margin of error scales with the critical value and with one over the square root of the sample size.
  - id: p-values-and-errors
    title: P-Values, Errors and Power
    cards:
      - title: A p-value assumes the null
        text: |
          The **p-value** is the probability, if $H_0$ is true, of a result at least as extreme as the one observed, in the direction of $H_a$. It can come from a normal curve, or from the share of simulated trials that are that extreme.

          Suppose that $z = 2$, which has an area of 0.023 above it. The p-value is 0.023 if the alternative uses $>$. It is $2(0.023) = 0.046$ for $\ne$, and $1 - 0.023 = 0.977$ for $<$.
      - title: Two possible conclusions
        text: |
          Compare the p-value with the **significance level** $\alpha$. If it is at most $\alpha$, **reject** $H_0$: there is convincing evidence for the alternative. If it is greater, **fail to reject** $H_0$: there is not convincing evidence for the alternative.

          A p-value of 0.21 in a test of whether a coin favors heads does not show that the coin is fair. It shows only that a fair coin could easily have given such a result.
      - title: Two ways to be wrong
        text: |
          A **Type I error** rejects a null that is true. When the null is true, its probability is $\alpha$. A **Type II error** fails to reject a null that is false.

          **Power** is the probability of rejecting a false null. If the power is 0.7, a Type II error has probability 0.3.

          Power rises with a larger sample, a larger $\alpha$, or a true value farther from the null value. Lowering $\alpha$ guards against Type I errors at the cost of more Type II errors.
    problems:
      - id: four-outcomes
        title: Four outcomes of a quality test
        skill: 6
        prompt: |
          A factory tests $H_0\colon p = 0.02$ against $H_a\colon p > 0.02$, where $p$ is a production line's defect rate. It stops the line if it rejects $H_0$. Match each outcome to its description.
        match:
          - left: Rate is 2%, line is stopped
            right: Type I error
            why: The null is true, yet it was rejected.
          - left: Rate is 6%, line keeps running
            right: Type II error
            why: The null is false, yet it was not rejected.
          - left: Rate is 6%, line is stopped
            right: Correct, with chance equal to the power
            why: Rejecting a false null is the success that power measures.
          - left: Rate is 2%, line keeps running
            right: Correct, with chance $1 - \alpha$
            why: A true null is rejected with probability $\alpha$ and survives otherwise.
        steps:
          - title: Translate the actions into decisions
            text: |
              Stopping the line is rejecting $H_0$, and letting it run is failing to reject.
          - title: Take the case where the null is true
            text: |
              At 2%, a stop is a false alarm. That Type I error has probability $\alpha$, so the correct decision has $1 - \alpha$.
          - title: Take the case where the null is false
            text: |
              At 6%, a stop is right, and its probability is the power. Running on misses a real problem, which is a Type II error.
        takeaway: A Type I error is a false alarm, and a Type II error is a missed effect.
      - id: rank-power
        title: Ranking four tests by power
        skill: 6
        prompt: |
          Four studies each test $H_0\colon p = 0.5$ against $H_a\colon p > 0.5$. Given each study's sample size, significance level and true value of $p$, order them from least power to most.
        order:
          - text: $n = 100$, $\alpha = 0.01$, $p = 0.55$
            why: It has the small sample, the strict level and the small effect.
          - text: $n = 100$, $\alpha = 0.05$, $p = 0.55$
            why: A larger $\alpha$ lets weaker evidence reject the null.
          - text: $n = 300$, $\alpha = 0.05$, $p = 0.55$
            why: A larger sample makes the same effect stand out from chance.
          - text: $n = 300$, $\alpha = 0.05$, $p = 0.60$
            why: A true value farther from 0.5 is easier to detect.
        verify: pw(n, a, p) = 1 - normalCdf(0.5 + normalInv(1 - a) * sqrt(0.25 / n), p, sqrt(p * (1 - p) / n)); pw(100, 0.01, 0.55) < pw(100, 0.05, 0.55) and pw(100, 0.05, 0.55) < pw(300, 0.05, 0.55) and pw(300, 0.05, 0.55) < pw(300, 0.05, 0.6)
        steps:
          - title: Find pairs that differ in just one way
            text: |
              The two studies with $n = 100$ differ only in level. Every sample that rejects at 0.01 also rejects at 0.05, so 0.05 has more power.
          - title: Isolate the sample size
            text: |
              At $\alpha = 0.05$ and $p = 0.55$, going from 100 to 300 shrinks the standard deviation of $\hat{p}$, so $z$ tends to be larger.
          - title: Isolate the true value
            text: |
              With $n = 300$, samples from $p = 0.60$ land far above 0.5 more often than samples from $p = 0.55$ do.
        takeaway: Power grows with the significance level, the sample size and the distance from the null value.
      - id: meaning-of-p-value
        title: What a two-sided p-value means
        skill: 5
        variants:
          - {p: 30, h: 35, n: 300}
          - {p: 60, h: 66, n: 200}
        let:
          z: (h - p) / sqrt(p * (100 - p) / n)
          P: fix(2 * (1 - normalCdf(z)), 2)
        prompt: |
          A streaming service tests whether the proportion of its subscribers who use subtitles differs from @{p}%. In a random sample of @{n}, @{h}% use them, and the p-value is @{P}. Which event has a probability of about @{P}?
        choice:
          right: A sample at least @{h - p} points from @{p}%, if the true rate is @{p}%
          wrong:
            - text: A sample at least @{h - p} points above @{p}%, if the true rate is @{p}%
              why: That is one tail only. The test asks whether the rate differs, so equally low results count too.
            - text: A true rate of exactly @{p}%, given that the sample rate is @{h}%
              why: That reverses the condition. A p-value assumes the null and cannot give its probability.
            - text: A sample at least @{h - p} points from @{p}%, if the true rate is @{h}%
              why: That assumes the sample value to be the truth. A p-value is calculated from the null value.
        steps:
          - title: State what the calculation assumes
            text: |
              A p-value is worked out as if the null were true, so that @{p}% of all subscribers use subtitles.
          - title: Decide which results count as extreme
            text: |
              The sample missed @{p}% by @{h - p} percentage points. "Differs" is two-sided, so both @{h}% or more and @{2 * p - h}% or less are at least that extreme.
          - title: Check against the normal curve
            text: |
              The sample has $z \approx @{fix(z, 2)}$. Each tail holds about @{fix(1 - normalCdf(z), 3)}, and the two together give @{P}.
        takeaway: A two-sided p-value is the chance, under the null, of missing the null value by at least as much in either direction.
      - id: simulated-p-value
        title: A conclusion from a simulation
        skill: 5
        kind: chain
        variants:
          - {k: 8, a: 0.05, h: [2, 9, 25, 42, 48, 37, 21, 10, 4, 2]}
          - {k: 7, a: 0.05, h: [1, 10, 26, 41, 47, 39, 22, 9, 4, 1]}
          - {k: 6, a: 0.10, h: [2, 8, 27, 43, 49, 38, 19, 10, 3, 1]}
        let:
          T: sumOf(f(j) = h[j], k + 1, 10)
          P: T / 200
          yes: 'P <= a ? 1 : 0'
        prompt: |
          In each of 12 trials, a taster tries to pick the one decaf coffee among three cups. She is right @{k} times. The graph shows the results of 200 simulated tasters who only guess. What is the estimated p-value, and is there convincing evidence at $\alpha = @{a}$ that she does better than guessing?
        figures:
          - alt: A bar graph of correct picks from 0 to 9. The numbers of simulated tasters are @{h}.
            plot: |
              categories "0" "1" "2" "3" "4" "5" "6" "7" "8" "9" title="Correct picks"
              y 0..60 "Simulated tasters" step=10
              bars @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} @{h[6]} @{h[7]} @{h[8]} @{h[9]} @{h[10]} values
        choice:
          show: '@{fix(it[1], 3)}, which is @{it[2] == 1 ? "convincing" : "not convincing"} evidence'
          right: {value: '[P, yes]'}
          wrong:
            - value: '[2 * P, 2 * P <= a ? 1 : 0]'
              why: That doubles the tail, but only high scores suggest that she does better than guessing.
            - value: '[h[k + 1] / 200, 1]'
              why: That counts only scores of exactly @{k}. A p-value includes the more extreme scores too.
            - value: '[(T - h[k + 1]) / 200, 1]'
              why: That leaves out the observed score of @{k} itself, which is also at least as extreme as hers.
        verify: below = sumOf(g(j) = h[j], 1, k) / sum(h); near(answer[1], 1 - below) and (answer[2] == 1) == (below >= 1 - a)
        steps:
          - title: Decide which simulated results count
            text: |
              The simulation shows what guessing alone produces. The alternative is that she does better, so scores of @{k} or more are at least as extreme as hers.
          - title: Find their share of the trials
            text: |
              There are @{h[k + 1]} tasters at exactly @{k} and @{T - h[k + 1]} above it.
              $$\frac{@{h[k + 1]} + @{T - h[k + 1]}}{200} = @{fix(P, 3)}$$
          - title: Compare with the significance level
            text: |
              This is @{yes == 1 ? "below" : "above"} @{a}. @{yes == 1 ? "Guessing rarely does so well, so there is convincing evidence that she does better than guessing." : "Guessing does this well too often to be ruled out, so the evidence is not convincing."}
        takeaway: A simulated p-value counts the trials that equal the observed result or go beyond it.
      - id: lower-both-risks
        title: Reducing the risk of a missed market
        skill: 6
        kind: chain
        prompt: |
          A company will bring fiber internet to a large town if a survey gives convincing evidence that more than 30% of households would subscribe. It plans a random sample of 300 and $\alpha = 0.05$. It now wants less risk of passing up a town where 35% would subscribe, with no more risk of building where only 30% would. Which revised plan achieves this?
        choice:
          right: A sample of 600, with $\alpha = 0.05$
          wrong:
            - text: A sample of 300, with $\alpha = 0.01$
              why: A stricter level makes rejection harder, so a good town is passed up more often.
            - text: A sample of 600, with $\alpha = 0.10$
              why: This has the most power, but it doubles the risk of building where only 30% would subscribe. A larger sample does not offset that.
            - text: A sample of 300, with $\alpha = 0.10$
              why: That trades one error for the other. Fewer good towns are missed, but more false alarms occur.
        steps:
          - title: Name the two risks
            text: |
              The null is $p = 0.30$, and rejecting it means building. Building at 30% is a Type I error, and passing up a town at 35% is a Type II error.
          - title: Hold the false alarm rate down
            text: |
              The probability of a Type I error is $\alpha$, whatever the sample size. So $\alpha$ may not rise above 0.05.
          - title: Raise the power another way
            text: |
              Lowering $\alpha$ would cut the power. Doubling the sample at the same $\alpha$ narrows the distribution of $\hat{p}$, so a true 35% is detected more often.
        takeaway: A larger sample lowers the Type II error rate while the significance level holds the Type I rate fixed.
      - id: one-sided-from-two
        title: From a two-sided test to a one-sided one
        skill: 5
        kind: chain
        variants:
          - {p: 0.40, k: 84, n: 240, dir: greater}
          - {p: 0.25, k: 88, n: 300, dir: greater}
          - {p: 0.55, k: 239, n: 400, dir: less}
        let:
          z: (k / n - p) / sqrt(p * (1 - p) / n)
          P: 2 * round(1 - normalCdf(abs(z)), 3)
          agree: (z > 0) == (dir == "greater")
          R: 'agree ? P / 2 : 1 - P / 2'
        prompt: |
          In a random sample of @{n} of a large city's commuters, @{k} use public transit. A z test of $H_0\colon p = @{p}$ against $H_a\colon p \ne @{p}$ has a p-value of about @{fix(P, 3)}. What would the p-value have been for the alternative that $p$ is @{dir} than @{p}?
        choice:
          show: '@{fix(it, 3)}'
          right: {value: R}
          wrong:
            - value: 1 - R
              why: 'That is the area on the wrong side. This alternative calls for the area @{dir == "greater" ? "above" : "below"} the observed statistic.'
            - value: 2 * P
              why: That doubles a p-value that already holds both tails.
            - value: 1 - P
              why: That is the central area between the two tails, which is not the p-value for any alternative.
        verify: 'low = normalCdf(k, n * p, sqrt(n * p * (1 - p))); abs(answer - (dir == "less" ? low : 1 - low)) < 0.001'
        steps:
          - title: See which side of the null the sample fell on
            text: |
              The sample proportion is $@{k}/@{n} \approx @{fix(k / n, 3)}$. That is @{z > 0 ? "above" : "below"} @{p}, so $z$ is @{z > 0 ? "positive" : "negative"}.
          - title: Split the two-sided p-value
            text: |
              Its two tails are equal, so the area @{z > 0 ? "above" : "below"} the observed $z$ is $@{fix(P, 3)}/2 = @{fix(P / 2, 3)}$. The other @{fix(1 - P / 2, 3)} lies @{z > 0 ? "below" : "above"} it.
          - title: Take the side that the alternative names
            text: |
              For "@{dir} than", the p-value is the area @{dir == "greater" ? "above" : "below"} the observed $z$, which is @{fix(R, 3)}. @{agree ? "The data lean the way that the alternative says, so halving is right." : "It is large because the data point away from this alternative."}
        takeaway: Halve a two-sided p-value only when the data lean the way that the one-sided alternative says.
