skills:
  - Find probabilities for a sample mean or a difference of sample means
  - Check conditions, then build and interpret a t interval for a mean
  - Carry out a one-sample t test and conclude in context
  - Recognize paired data and make inferences about the mean difference
  - Build and interpret an interval for two independent means
  - Carry out a two-sample t test from summary statistics
lessons:
  - id: estimating-a-mean
    title: Sample Means and t Intervals
    cards:
      - title: Means vary less than individuals
        text: |
          A sample mean centers on $\mu$, with standard deviation $\sigma/\sqrt{n}$. It is normal if the population is, and roughly normal if $n \ge 30$. With $\mu = 50$, $\sigma = 12$ and $n = 36$, a mean of 54 has
          $$z = \frac{54 - 50}{12/\sqrt{36}} = 2$$
          For two independent samples, $\bar{x}_1 - \bar{x}_2$ centers on $\mu_1 - \mu_2$. The variances add, so its standard deviation is
          $$\sqrt{\frac{\sigma_1^2}{n_1} + \frac{\sigma_2^2}{n_2}}$$
      - title: Use t when sigma is unknown
        text: |
          Replacing $\sigma$ with the sample's $s$ adds uncertainty, so critical values come from a **t distribution** with $n - 1$ degrees of freedom (df). Its tails are heavier than the normal curve's.
          $$\bar{x} \pm t^* \frac{s}{\sqrt{n}}$$
          For 95% confidence, $t^*$ leaves 0.025 in each tail. With $n = 25$, $\bar{x} = 80$ and $s = 10$, it is 2.064, and the margin is $2.064(2) \approx 4.1$. We are 95% confident that the population **mean** is between 75.9 and 84.1. Individuals vary far more.
      - title: When t can be trusted
        text: |
          A t procedure needs a random sample, at most 10% of the population, or a randomized experiment. It also needs a sample mean that is roughly normal.

          With 30 or more values, the central limit theorem usually provides that, even for skewed data. With fewer, either the population must be known to be about normal, or a graph of the sample must show no strong skew and no outliers. The population's standard deviation need not be known.
    problems:
      - id: cargo-limit
        title: A load over its limit
        skill: 1
        kind: chain
        variants:
          - {m: 20, s: 6, n: 36, T: 774}
          - {m: 18, s: 4, n: 64, T: 1216}
          - {m: 22, s: 5, n: 100, T: 2250}
        let:
          sd: s / sqrt(n)
          z: (T / n - m) / sd
          A: round(normalCdf(z), 4)
        prompt: |
          An airline's checked bags have masses that are skewed right, with mean @{m} kg and standard deviation @{s} kg. What is the approximate probability that a random sample of @{n} bags has a total mass over @{commas(T)} kg?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | 0.5 | 0.6915 |
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
        number:
          answer: 1 - A
          decimals: 3
          slips:
            - value: A
              why: That is the probability that the total stays under @{commas(T)} kg.
            - value: 1 - normalCdf(T / n, m, s)
              why: That uses the standard deviation of a single bag. A mean of @{n} bags varies much less.
        verify: near(answer, 1 - normalCdf(T, n * m, sqrt(n * s^2)), 0.005)
        steps:
          - title: Turn the total into a mean
            text: |
              The total is over @{commas(T)} kg exactly when the mean is over $@{T}/@{n} = @{T / n}$ kg.
          - title: Describe the sample mean
            text: |
              With @{n} bags it is roughly normal despite the skew. It centers on @{m} kg, with standard deviation
              $$\frac{@{s}}{\sqrt{@{n}}} = @{sd}\ \text{kg}$$
          - title: Find the upper tail
            text: |
              Standardize with the spread of the mean.
              $$z = \frac{@{T / n} - @{m}}{@{sd}} = @{z}$$
              The area above is $1 - @{A} \approx @{fix(1 - A, 3)}$.
        takeaway: A question about a sample's total is a question about its mean.
      - id: wells-condition
        title: Whether a t interval is suitable
        skill: 2
        variants:
          - {n: 12, plotted: '1 2 3 6 10 outliers=19', told: 'whiskers from 1 to 10, quartiles 2 and 6, median 3 and an outlier at 19', key: shape}
          - {n: 14, plotted: '4 7 9 11 14', told: 'whiskers from 4 to 14, quartiles 7 and 11, median 9 and no outliers', key: even}
          - {n: 85, plotted: '1 3 5 10 19', told: 'whiskers from 1 to 19, quartiles 3 and 10, median 5 and no outliers', key: large}
        prompt: |
          The boxplot shows nitrate levels in a random sample of @{n} of a region's 3,000 wells. Are the conditions met for a t interval for the mean nitrate level of all the wells?
        figures:
          - alt: A boxplot with @{told}.
            plot: |
              x 0..20 "Nitrate (mg/L)" step=2
              box @{plotted}
        choice:
          pick: key
          options:
            - id: large
              text: Yes, because the sample is large enough to offset skew
              why: A sample of @{n} is well under 30, so the central limit theorem cannot be relied on.
            - id: even
              text: Yes, because the data are about symmetric with no outliers
              why: The plot stretches much farther to the right of the median than to the left.
            - id: shape
              text: No, because the sample is too small for data of this shape
              why: '@{n > 30 ? "It is the sample mean that must be nearly normal, and with 85 wells it will be, despite the skew." : "A sample under 30 is acceptable when its plot shows no strong skew and no outliers, as here."}'
            - id: sigma
              text: No, because the population standard deviation is unknown
              why: An unknown standard deviation is the very reason for using t. It is not an obstacle.
        steps:
          - title: Check the sampling
            text: |
              The wells were chosen at random, and @{n} is under 10% of 3,000. What remains is whether the sample mean is roughly normal.
          - title: See whether the size settles it
            text: |
              @{n > 30 ? "The sample is well over 30, so the central limit theorem applies." : "The sample is under 30, so the population itself must be close to normal, and the plot is our only evidence."}
          - title: Read the shape of the plot
            text: |
              @{key == "shape" ? "It is strongly skewed right and has an outlier. A normal population is not believable, so the interval should not be trusted." : key == "even" ? "It is symmetric with no outliers. A roughly normal population is believable, so the interval is suitable." : "It is skewed right, but with no outliers and this many wells, the interval is suitable."}
        takeaway: The smaller the sample, the more a t procedure depends on the shape of the data.
      - id: interpret-sleep-interval
        title: What an interval for a mean supports
        skill: 2
        prompt: |
          From a random sample of 60 of a country's long-haul truck drivers, a 95% t interval for mean nightly sleep is 6.1 to 6.7 hours. Which statement is justified by the interval?
        choice:
          right: There is convincing evidence that the mean for all drivers is under 7 hours
          wrong:
            - text: There is convincing evidence that the mean for all drivers is under 6.5 hours
              why: The sample mean of 6.4 is under 6.5, but values up to 6.7 remain plausible for the population.
            - text: About 95% of all the drivers sleep between 6.1 and 6.7 hours a night
              why: The interval locates the mean. Individual drivers are spread far more widely.
            - text: About 95% of samples of 60 drivers have a mean from 6.1 to 6.7 hours
              why: Sample means center on the true mean, which need not be this interval's center of 6.4.
        steps:
          - title: Name the quantity being estimated
            text: |
              The interval is about one number, the mean sleep of all the country's long-haul drivers. It is not about single drivers or future samples.
          - title: Treat the interval as the plausible values
            text: |
              Any mean from 6.1 to 6.7 hours is consistent with the data.
          - title: Test each claim against the whole interval
            text: |
              Every plausible value is under 7, so that claim is supported. Some plausible values are above 6.5, so the stronger claim is not.
        takeaway: An interval for a mean supports a claim when every value in it agrees with that claim.
      - id: build-t-interval
        title: An interval for caffeine content
        skill: 2
        variants:
          - {n: 9, m: 142, s: 18, ts: [1.860, 2.306, 1.833, 2.262]}
          - {n: 6, m: 155, s: 14, ts: [2.015, 2.571, 1.943, 2.447]}
          - {n: 8, m: 128, s: 21, ts: [1.895, 2.365, 1.860, 2.306]}
        let:
          se: s / sqrt(n)
        prompt: |
          A lab measures the caffeine in a random sample of @{n} lattes from a large chain. The mean is @{m} mg, the standard deviation is @{s} mg, and a dotplot shows no skew or outliers. The table gives t values for two right-tail areas.

          | df | 0.05 | 0.025 |
          |---|---|---|
          | @{n - 1} | @{fix(ts[1], 3)} | @{fix(ts[2], 3)} |
          | @{n} | @{fix(ts[3], 3)} | @{fix(ts[4], 3)} |
          | $\infty$ | 1.645 | 1.960 |

          Which is the 95% confidence interval for the mean caffeine content?
        choice:
          show: '$@{m} \pm @{fix(it, 1)}$ mg'
          right: {value: 'ts[2] * se'}
          wrong:
            - value: 1.96 * se
              why: That uses the normal value, as if @{s} mg were the population's standard deviation. It came from the sample.
            - value: ts[1] * se
              why: That leaves 0.05 in each tail, which gives only 90% confidence.
            - value: ts[4] * se
              why: That uses @{n} degrees of freedom. One is spent on estimating the mean.
        verify: near(2 * integrate(f(u) = gamma(n / 2) / (sqrt((n - 1) * pi) * gamma((n - 1) / 2)) * (1 + u^2 / (n - 1))^(-n / 2), 0, answer * sqrt(n) / s), 0.95, 0.0003)
        steps:
          - title: Choose the critical value
            text: |
              The standard deviation is estimated from the data, so use t with $@{n} - 1 = @{n - 1}$ df. A central 95% leaves 0.025 in each tail, so $t^* = @{ts[2]}$.
          - title: Find the standard error
            text: |
              The interval is for the mean, which varies less than single lattes do.
              $$\frac{@{s}}{\sqrt{@{n}}} \approx @{fix(se, 3)}\ \text{mg}$$
          - title: Multiply for the margin
            text: |
              The interval reaches this far on each side of @{m} mg.
              $$@{ts[2]}(@{fix(se, 3)}) \approx @{fix(ts[2] * se, 1)}\ \text{mg}$$
        takeaway: With a sample standard deviation, use t with one fewer degree of freedom than the sample size.
      - id: spread-from-interval
        title: The data behind an interval
        skill: 2
        kind: chain
        variants:
          - {n: 16, lo: 41.2, hi: 49.8, C: 95, t: 2.131}
          - {n: 25, lo: 52.4, hi: 60.6, C: 90, t: 1.711}
          - {n: 36, lo: 35.1, hi: 43.7, C: 99, t: 2.724}
        let:
          m: round((hi - lo) / 2, 2)
          se: m / t
        prompt: |
          An article reports a @{C}% t interval of @{lo} to @{hi} seconds for the mean length of a cormorant's dive. It was based on one dive by each of @{n} randomly selected birds, with $t^* = @{t}$. Which is closest to the standard deviation of the @{n} dive lengths?
        choice:
          show: '@{fix(it, 1)} seconds'
          right: {value: se * sqrt(n)}
          wrong:
            - value: se
              why: That is the standard error of the mean. Single dives vary @{sqrt(n)} times as much.
            - value: 2 * se * sqrt(n)
              why: That uses the interval's full width as the margin of error.
            - value: m * sqrt(n)
              why: That treats the margin as one standard error, but it is @{t} of them.
        verify: near(lo + 2 * t * answer / sqrt(n), hi)
        steps:
          - title: Find the margin of error
            text: |
              The interval reaches equally far on each side of the sample mean.
              $$\frac{@{hi} - @{lo}}{2} = @{m}\ \text{s}$$
          - title: Remove the critical value
            text: |
              The margin is $t^*$ standard errors, so one standard error is
              $$\frac{@{m}}{@{t}} \approx @{fix(se, 3)}\ \text{s}$$
          - title: Go from the mean back to single dives
            text: |
              The standard error is $s/\sqrt{n}$, so multiply by $\sqrt{@{n}}$.
              $$@{fix(se, 3)} \times @{sqrt(n)} \approx @{fix(se * sqrt(n), 1)}\ \text{s}$$
        takeaway: Margin of error, standard error and standard deviation differ by factors of the critical value and the root of the sample size.
      - id: gap-between-means
        title: A gap between two sample means
        skill: 1
        kind: chain
        variants:
          - {m1: 180, s1: 24, n1: 36, m2: 170, s2: 15, n2: 25, g: 16}
          - {m1: 205, s1: 32, n1: 16, m2: 190, s2: 18, n2: 9, g: 30}
          - {m1: 160, s1: 16, n1: 64, m2: 152, s2: 9, n2: 36, g: 13}
        let:
          d: m1 - m2
          sd: sqrt(s1^2 / n1 + s2^2 / n2)
          z: (g - d) / sd
          za: round((g - d) / sqrt(s1^2 + s2^2), 2)
          zb: round((g - d) / (s1 / sqrt(n1) + s2 / sqrt(n2)), 2)
          zc: round((g - d) / (s1 / sqrt(n1)), 2)
        prompt: |
          The masses of two kinds of pear are normally distributed. Kind A has mean @{m1} g and standard deviation @{s1} g, and kind B has mean @{m2} g and standard deviation @{s2} g. Independent random samples of @{n1} of A and @{n2} of B are weighed. What is the probability that the mean for A exceeds the mean for B by more than @{g} g?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | @{fix(za, 2)} | @{fix(normalCdf(za), 3)} |
          | @{fix(zb, 2)} | @{fix(normalCdf(zb), 3)} |
          | @{fix(z, 2)} | @{fix(normalCdf(z), 3)} |
          | @{fix(zc, 2)} | @{fix(normalCdf(zc), 3)} |
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - normalCdf(z)}
          wrong:
            - value: 1 - normalCdf(za)
              why: That leaves out the sample sizes, so it compares one pear of each kind.
            - value: 1 - normalCdf(zb)
              why: That adds the standard deviations of the two means. It is their variances that add.
            - value: 1 - normalCdf(zc)
              why: That lets only the mean for A vary, as if the sample of B always averaged exactly @{m2} g.
        verify: near(answer, integrate(f(u) = exp(-u^2 / 2) / sqrt(2 * pi) * (1 - normalCdf(m2 + u * s2 / sqrt(n2) + g, m1, s1 / sqrt(n1))), -8, 8), 0.001)
        steps:
          - title: Center the difference of the means
            text: |
              Both populations are normal, so $\bar{x}_A - \bar{x}_B$ is normal at any sample sizes. Its mean is $@{m1} - @{m2} = @{d}$ g.
          - title: Combine the two variances
            text: |
              Each sample mean has variance $\sigma^2/n$, and independent variances add.
              $$\sqrt{\frac{@{s1}^2}{@{n1}} + \frac{@{s2}^2}{@{n2}}} = @{sd}\ \text{g}$$
          - title: Find the upper tail
            text: |
              Measure the gap of @{g} g from the gap that is expected.
              $$z = \frac{@{g} - @{d}}{@{sd}} = @{z}$$
              The area above is $1 - @{fix(normalCdf(z), 3)} = @{fix(1 - normalCdf(z), 3)}$.
        takeaway: A difference of independent sample means has the difference of the means as its center and the sum of their variances.
  - id: one-sample-and-paired-tests
    title: One-Sample and Paired Tests
    cards:
      - title: The one-sample t test
        text: |
          To test $H_0\colon \mu = \mu_0$, count the standard errors between the sample mean and the claim, and use $n - 1$ degrees of freedom.
          $$t = \frac{\bar{x} - \mu_0}{s/\sqrt{n}}$$
          With $\mu_0 = 30$, $\bar{x} = 33$, $s = 6$ and $n = 16$, we get $t = 2$. For 15 df this lies between 1.753 and 2.131, whose right tails are 0.05 and 0.025. The one-sided p-value is between those areas, and the two-sided p-value is twice as large. Reject $H_0$ if the p-value is at most $\alpha$.
      - title: Intervals and tests agree
        text: |
          A 95% interval holds exactly the null values that a **two-sided** test would not reject at $\alpha = 0.05$. Likewise, a 99% interval goes with $\alpha = 0.01$.

          If the 95% interval is 12 to 18, then $H_0\colon \mu = 20$ has a p-value below 0.05, and $H_0\colon \mu = 17$ has a p-value above 0.05. Failing to reject 17 does not show that the mean is 17, since many other values survive too.
      - title: Pairs become one sample
        text: |
          Data are **paired** when each value has a natural partner: the same person twice, twins, or two halves of one object. Subtract within each pair, and apply one-sample t methods to the differences.
          $$t = \frac{\bar{x}_d}{s_d/\sqrt{n}} \qquad \bar{x}_d \pm t^*\frac{s_d}{\sqrt{n}}$$
          Here $n$ counts pairs, and it is the differences that should look roughly normal. Nine pairs with $\bar{x}_d = 4$ and $s_d = 6$ give $t = 4/2 = 2$, with 8 df. The two separate standard deviations play no part.
    problems:
      - id: match-the-procedure
        title: A procedure for each tire study
        skill: 4
        prompt: |
          A lab runs four randomized studies of tires. Match each to the test that suits it.
        match:
          - left: Wear of 20 tires against a claimed mean
            right: One-sample t, 19 df
            why: One set of measurements is compared with a fixed number.
          - left: Wear of brands A and B, both on each of 20 cars
            right: Paired t, 19 df
            why: Each car gives one difference, so there are 20 values to analyze.
          - left: Wear of A on 10 cars and B on 10 unrelated cars
            right: Two-sample t
            why: Equal group sizes do not make pairs. No car is linked with a particular other car.
          - left: Wear on 20 cars matched in twos, one for each brand
            right: Paired t, 9 df
            why: Twenty matched cars make 10 pairs, and so 10 differences.
        steps:
          - title: Ask what is being compared
            text: |
              One study compares a single mean with a claim, using $20 - 1 = 19$ df. The other three compare two brands.
          - title: Look for a link between measurements
            text: |
              Tires on one car are linked, and so are cars matched in advance. Unrelated cars form two independent samples.
          - title: Count the differences in the paired studies
            text: |
              Both brands on each of 20 cars give 20 differences and 19 df. Twenty cars matched in twos give 10 differences and 9 df.
        takeaway: Pairing comes from the design, and a paired test counts pairs, not measurements.
      - id: one-sample-statistic
        title: A test statistic for bag weights
        skill: 3
        variants:
          - {m0: 454, m: 450.4, s: 7.5, n: 25}
          - {m0: 340, m: 342.1, s: 6.4, n: 16}
          - {m0: 907, m: 902.5, s: 14, n: 36}
        let:
          se: s / sqrt(n)
        prompt: |
          A roaster's bags of coffee should have a mean mass of @{m0} g. A random sample of @{n} bags has mean @{m} g and standard deviation @{s} g. What is the t statistic, with its sign, for testing $H_0\colon \mu = @{m0}$?
        number:
          answer: (m - m0) / se
          decimals: 2
          slips:
            - value: (m - m0) / s
              why: That divides by the spread of single bags. The test is about a mean, so it needs the standard error.
            - value: (m0 - m) / se
              why: That subtracts in the wrong order. Take the sample mean minus the null value.
        verify: near(n * m0 + answer * s * sqrt(n), n * m)
        steps:
          - title: Find the gap from the target
            text: |
              The sample mean minus the null value is $@{m} - @{m0} = @{fix(m - m0, 1)}$ g.
          - title: Find how far a mean typically strays
            text: |
              Averaging @{n} bags divides the spread by @{sqrt(n)}.
              $$\frac{@{s}}{\sqrt{@{n}}} \approx @{fix(se, 3)}\ \text{g}$$
          - title: Express the gap in standard errors
            text: |
              The sign shows that the sample ran @{m < m0 ? "light" : "heavy"}.
              $$t = \frac{@{fix(m - m0, 1)}}{@{fix(se, 3)}} \approx @{fix((m - m0) / se, 2)}$$
        takeaway: A t statistic is the gap between sample and claim, measured in standard errors.
      - id: three-intervals-one-test
        title: A p-value from three intervals
        skill: 3
        kind: chain
        variants:
          - {m: 52.0, se: 1.0, m0: 50, key: c}
          - {m: 37.0, se: 1.2, m0: 40, key: b}
          - {m: 61.5, se: 1.5, m0: 60, key: d}
        let:
          A: round(m + [-1, 1] * 1.753 * se, 2)
          B: round(m + [-1, 1] * 2.131 * se, 2)
          C: round(m + [-1, 1] * 2.947 * se, 2)
        prompt: |
          From one random sample of 16 concrete cylinders, an engineer builds three t intervals for the mean strength, in megapascals.

          | Level | Interval |
          |---|---|
          | 90% | @{fix(A[1], 2)} to @{fix(A[2], 2)} |
          | 95% | @{fix(B[1], 2)} to @{fix(B[2], 2)} |
          | 99% | @{fix(C[1], 2)} to @{fix(C[2], 2)} |

          The same data are used to test $H_0\colon \mu = @{m0}$ against $H_a\colon \mu \ne @{m0}$. What must be true of the p-value?
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: It is less than 0.01
              why: That needs @{m0} to lie outside the 99% interval. Being inside it means that the null is not rejected at 0.01.
            - id: b
              text: It is between 0.01 and 0.05
              why: That needs @{m0} to lie outside the 95% interval, but it is inside.
            - id: c
              text: It is between 0.05 and 0.10
              why: 'That needs @{m0} to lie inside the 95% interval but outside the 90% one. It is @{key == "b" ? "outside" : "inside"} both.'
            - id: d
              text: It is greater than 0.10
              why: That needs @{m0} to lie inside even the 90% interval, but it is outside.
        verify: 'P = 1 - 2 * integrate(f(u) = gamma(8) / (sqrt(15 * pi) * gamma(7.5)) * (1 + u^2 / 15)^(-8), 0, abs(m - m0) / se); answer == (P < 0.01 ? "a" : P < 0.05 ? "b" : P < 0.1 ? "c" : "d")'
        steps:
          - title: Pair each interval with a test
            text: |
              A two-sided test rejects when the null value is outside the matching interval. The 90%, 95% and 99% intervals match the levels 0.10, 0.05 and 0.01.
          - title: Locate the null value
            text: |
              The value @{m0} is @{key == "d" ? "inside" : "outside"} the 90% interval, @{key == "b" ? "outside" : "inside"} the 95% interval and inside the 99% interval.
          - title: Turn the decisions into bounds
            text: |
              @{key == "b" ? "The null is rejected at 0.05 but not at 0.01, so the p-value lies between those levels." : key == "c" ? "The null is rejected at 0.10 but not at 0.05, so the p-value lies between those levels." : "The null is not rejected even at 0.10, so the p-value is greater than 0.10."}
        takeaway: A null value outside a confidence interval has a two-sided p-value below one minus the confidence level.
      - id: response-time-test
        title: Bracketing a p-value for a mean
        skill: 3
        kind: chain
        variants:
          - {m: 8.8, s: 1.6, ask: differs from, sides: 2, key: c}
          - {m: 9.0, s: 2.1, ask: is greater than, sides: 1, key: b}
          - {m: 7.4, s: 1.5, ask: differs from, sides: 2, key: d}
        let:
          t: (m - 8) / (s / 4)
          big: abs(t) > 1.753
        prompt: |
          A city tests whether its mean ambulance response time @{ask} 8 minutes. A random sample of 16 calls has mean @{m} minutes and standard deviation @{s} minutes, with no strong skew or outliers. The table gives t values for three right-tail areas.

          | df | 0.10 | 0.05 | 0.025 |
          |---|---|---|---|
          | 15 | 1.341 | 1.753 | 2.131 |

          Which describes the p-value?
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Less than 0.025
              why: Even one tail is larger than that, because the size of $t$ is under 2.131.
            - id: b
              text: Between 0.025 and 0.05
              why: '@{big ? "That is one tail only. A test for any difference counts both tails." : "That halves the tail area. A two-sided test doubles it."}'
            - id: c
              text: Between 0.05 and 0.10
              why: '@{sides == 1 ? "That doubles the tail, but the city is testing only for a longer time." : "That is one tail only. A test for any difference counts both tails."}'
            - id: d
              text: Greater than 0.10
              why: That comes from dividing by $s$ in place of the standard error, which makes $t$ a quarter of its true size.
        verify: 'P = sides * (0.5 - integrate(f(u) = gamma(8) / (sqrt(15 * pi) * gamma(7.5)) * (1 + u^2 / 15)^(-8), 0, abs(m - 8) * 4 / s)); answer == (P < 0.025 ? "a" : P < 0.05 ? "b" : P < 0.1 ? "c" : "d")'
        steps:
          - title: Compute the test statistic
            text: |
              The standard error is $@{s}/\sqrt{16} = @{s / 4}$ minutes.
              $$t = \frac{@{m} - 8}{@{s / 4}} \approx @{fix(t, 2)}$$
          - title: Bracket one tail
            text: |
              The curve is symmetric, so use the size of $t$. It lies between @{big ? "1.753 and 2.131, so the tail beyond it is between 0.025 and 0.05" : "1.341 and 1.753, so the tail beyond it is between 0.05 and 0.10"}.
          - title: Count the tails that the alternative needs
            text: |
              @{sides == 1 ? "Only long times support this alternative, so that one tail is the p-value." : big ? "A difference either way counts, so doubling gives a p-value between 0.05 and 0.10." : "A difference either way counts, so doubling gives a p-value between 0.10 and 0.20."} At the 0.05 level, there is @{sides == 1 ? "convincing" : "not convincing"} evidence that the mean @{ask} 8 minutes.
        takeaway: A t table gives one tail, so double its bounds when the alternative is two-sided.
      - id: paired-from-summary
        title: Choosing from a summary table
        skill: 4
        kind: chain
        variants:
          - {n: 16, m1: 148, s1: 14, m2: 141, s2: 12, sd: 6, t: 2.131}
          - {n: 25, m1: 152, s1: 16, m2: 147, s2: 13, sd: 8, t: 2.064}
          - {n: 9, m1: 145, s1: 15, m2: 139, s2: 11, sd: 7, t: 2.306}
        let:
          se: sd / sqrt(n)
        prompt: |
          A clinic measured the systolic blood pressure, in mmHg, of @{n} randomly selected patients both at the clinic and at home.

          | | Mean | SD |
          |---|---|---|
          | Clinic | @{m1} | @{s1} |
          | Home | @{m2} | @{s2} |
          | Clinic − home | @{m1 - m2} | @{sd} |

          The conditions for inference are met, and $t^* = @{t}$. Which is the appropriate 95% confidence interval for how much higher readings are at the clinic, on average?
        choice:
          show: '$@{m1 - m2} \pm @{fix(it, 1)}$ mmHg'
          right: {value: t * se}
          wrong:
            - value: t * sqrt((s1^2 + s2^2) / n)
              why: That treats the two sets of readings as independent samples, but they come from the same patients.
            - value: t * sd / sqrt(2 * n)
              why: That counts @{2 * n} readings. The data being analyzed are @{n} differences.
            - value: t * (s1 - s2) / sqrt(n)
              why: That subtracts the two standard deviations. Means subtract that way, but spreads do not.
        verify: cv = (s1^2 + s2^2 - sd^2) / 2; near((answer / t)^2, s1^2 / n + s2^2 / n - 2 * cv / n) and cv < s1 * s2
        steps:
          - title: Decide whether the readings are linked
            text: |
              Each patient gave both readings, so the data are paired. Only the row of differences is needed.
          - title: Find the standard error of the mean difference
            text: |
              There is one difference for each of the @{n} patients.
              $$\frac{@{sd}}{\sqrt{@{n}}} \approx @{fix(se, 3)}$$
          - title: Form the margin of error
            text: |
              Pairing has removed the large differences between patients, so the margin is small.
              $$@{t}(@{fix(se, 3)}) \approx @{fix(t * se, 1)}$$
              The interval, @{fix(m1 - m2 - t * se, 1)} to @{fix(m1 - m2 + t * se, 1)} mmHg, lies wholly above 0.
        takeaway: For paired data, use the standard deviation of the differences and the number of pairs.
      - id: paired-from-data
        title: Two waxes on the same skiers
        skill: 4
        kind: chain
        variants:
          - {a: [62, 75, 58, 81], b: [60, 69, 56, 79]}
          - {a: [70, 54, 66, 90], b: [63, 51, 59, 83]}
          - {a: [59, 84, 73, 64], b: [60, 79, 68, 59]}
        let:
          d: a - b
          m: mean(d)
          S: sum((d - m) .^ 2)
          s: sqrt(S / 3)
          two: m / sqrt((variance(a) + variance(b)) / 4)
        prompt: |
          Four skiers each race a course twice, once with the old wax and once with a new one, in random order. Times are in seconds.

          | Skier | Old | New |
          |---|---|---|
          | 1 | @{a[1]} | @{b[1]} |
          | 2 | @{a[2]} | @{b[2]} |
          | 3 | @{a[3]} | @{b[3]} |
          | 4 | @{a[4]} | @{b[4]} |

          Assume that the conditions for inference are met. What are the statistic (old minus new) and degrees of freedom for the appropriate test of whether the new wax lowers the mean time?
        choice:
          show: '$t = @{fix(it[1], 2)}$, with @{it[2]} df'
          right: {value: '[2 * m / s, 3]'}
          wrong:
            - value: '[two, 6]'
              why: That is a two-sample test. It ignores the pairing, so differences between skiers drown out the wax.
            - value: '[2 * m / s, 6]'
              why: The statistic is right, but it is based on 4 differences, not on two samples of 4.
            - value: '[m / s, 3]'
              why: That divides by the standard deviation of the differences in place of their standard error.
        verify: D = sum(a) - sum(b); near(answer[1], D * sqrt(3 / (4 * sum((a - b) .^ 2) - D^2))) and answer[2] == count(a) - 1
        steps:
          - title: Reduce each skier to one number
            text: |
              Each skier used both waxes, so the times are paired. Old minus new gives @{d}, with mean @{m} s.
          - title: Find the spread of the differences
            text: |
              Their squared distances from @{m} add to @{S}.
              $$s_d = \sqrt{\frac{@{S}}{4 - 1}} = @{s}\ \text{s}$$
          - title: Test the mean difference against zero
            text: |
              This is a one-sample test on 4 differences, so it has 3 df.
              $$t = \frac{@{m}}{@{s}/\sqrt{4}} \approx @{fix(2 * m / s, 2)}$$
        takeaway: With paired data, subtract first and then run a one-sample test on the differences.
  - id: two-independent-means
    title: Comparing Two Means
    cards:
      - title: The standard error of a difference
        text: |
          For two independent random samples, or two randomly assigned groups, square each mean's standard error, add, and take the root.
          $$\text{SE} = \sqrt{\frac{s_1^2}{n_1} + \frac{s_2^2}{n_2}}$$
          Each group needs 30 or more values, or else no strong skew or outliers. Software finds the degrees of freedom, which are at least the smaller of $n_1 - 1$ and $n_2 - 1$.

          Two groups of 32, each with $s = 8$, give
          $$\text{SE} = \sqrt{\frac{64}{32} + \frac{64}{32}} = 2$$
      - title: An interval for the difference
        text: |
          The interval for $\mu_1 - \mu_2$ is
          $$(\bar{x}_1 - \bar{x}_2) \pm t^* \cdot \text{SE}$$
          With means of 75 and 70, an SE of 2 and $t^* = 2.00$, it runs from 1 to 9. We are 95% confident that the first population's mean is 1 to 9 units higher. Zero is outside, so the difference is convincing.

          Always judge from this one interval. Separate intervals for the two means can overlap even when the difference is significant.
      - title: A test for the difference
        text: |
          To test $H_0\colon \mu_1 = \mu_2$, use
          $$t = \frac{\bar{x}_1 - \bar{x}_2}{\text{SE}}$$
          A gap of 5 with an SE of 2 gives $t = 2.5$. With 62 df, a gap at least this large in the stated direction would occur with probability 0.008 if the means were equal. That is the one-sided p-value.

          A small p-value is evidence that a difference exists, not that it is large. It supports a claim of cause only if the groups were randomly assigned.
    problems:
      - id: rank-the-evidence
        title: Ranking four comparisons
        skill: 6
        prompt: |
          Four experiments each compare two groups with a two-sided t test. Within an experiment, both groups have the same size $n$ and the same standard deviation $s$. The gap is the difference between the sample means. Order the experiments from the largest p-value to the smallest.
        order:
          - text: Gap 8, $s = 40$, $n = 50$
            why: The largest gap is buried in the most noise, and $t$ is only 1.
          - text: Gap 3, $s = 10$, $n = 50$
            why: Its standard error is 2, so $t$ is 1.5.
          - text: Gap 5, $s = 10$, $n = 50$
            why: With the same standard error of 2, a larger gap gives a $t$ of 2.5.
          - text: Gap 3, $s = 10$, $n = 200$
            why: Four times the data halves the standard error, so $t$ is 3.
        steps:
          - title: Decide what controls the p-value
            text: |
              All four have many degrees of freedom, so the larger the size of $t$, the smaller the p-value.
          - title: Find each standard error
            text: |
              With equal groups, the standard error is $s\sqrt{2/n}$. The root is 0.2 for $n = 50$ and 0.1 for $n = 200$.
          - title: Divide each gap by its standard error
            text: |
              From the weakest evidence to the strongest, the statistics are $8/8 = 1$, $3/2 = 1.5$, $5/2 = 2.5$ and $3/1 = 3$.
        takeaway: Evidence depends on the gap compared with its standard error, not on the gap alone.
      - id: two-sample-interval
        title: An interval for two lakes
        skill: 5
        variants:
          - {m1: 31.4, s1: 6, n1: 40, m2: 27.9, s2: 4, n2: 32, t: 1.995}
          - {m1: 28.6, s1: 5, n1: 50, m2: 26.2, s2: 7, n2: 35, t: 2.002}
          - {m1: 24.8, s1: 3, n1: 36, m2: 20.5, s2: 6, n2: 45, t: 1.996}
        let:
          A: s1^2 / n1
          B: s2^2 / n2
          d: round(m1 - m2, 1)
          m: t * sqrt(A + B)
        prompt: |
          A biologist measures the lengths, in centimeters, of independent random samples of perch from two large lakes.

          | Lake | $n$ | Mean | SD |
          |---|---|---|---|
          | Upper | @{n1} | @{m1} | @{s1} |
          | Lower | @{n2} | @{m2} | @{s2} |

          Using $t^* = @{t}$, which is the 95% confidence interval for the difference in mean length, Upper minus Lower?
        choice:
          show: '$@{fix(d - it, 2)}$ to $@{fix(d + it, 2)}$ cm'
          right: {value: m}
          wrong:
            - value: t * (sqrt(A) + sqrt(B))
              why: That adds the two standard errors. Their squares should be added under one root.
            - value: t * sqrt(s1 / n1 + s2 / n2)
              why: That forgets to square the standard deviations.
            - value: t * sqrt((s1^2 + s2^2) / (n1 + n2))
              why: That divides by all @{n1 + n2} fish, but each mean is based on only its own lake's sample.
        verify: near(n1 * n2 * (answer / t)^2, n2 * s1^2 + n1 * s2^2)
        steps:
          - title: Find the point estimate
            text: |
              The interval is centered on $@{m1} - @{m2} = @{d}$ cm.
          - title: Combine the uncertainty from both lakes
            text: |
              The samples are independent, so the variances of the two means add.
              $$\sqrt{\frac{@{s1}^2}{@{n1}} + \frac{@{s2}^2}{@{n2}}} \approx @{fix(sqrt(A + B), 3)}$$
          - title: Go one margin each way
            text: |
              The margin is $@{t}(@{fix(sqrt(A + B), 3)}) \approx @{fix(m, 2)}$ cm, which gives $@{fix(d - m, 2)}$ to $@{fix(d + m, 2)}$ cm. @{d > m ? "Zero is outside, so the evidence of a difference is convincing." : "Zero is inside, so equal mean lengths remain plausible."}
        takeaway: In a two-sample standard error, each variance is divided by its own sample size.
      - id: conclusion-about-tutoring
        title: What a small p-value allows
        skill: 6
        kind: chain
        prompt: |
          A large college takes independent random samples of 80 students who chose morning sections of a course and 80 who chose evening sections. The morning sample's mean on the common final exam is 4.2 points higher. A two-sample t test of whether the morning mean is higher gives $t = 2.41$ and a p-value of 0.009. For which claim is there convincing evidence at $\alpha = 0.01$?
        choice:
          right: The mean for all morning students is higher than for all evening students
          wrong:
            - text: Moving the evening students to morning sections would raise their mean score
              why: Students chose their sections. Evening students may differ in other ways, such as holding day jobs.
            - text: The mean for all morning students is higher by at least 4.2 points
              why: The test gives evidence only that the gap is above zero. The true gap could easily be smaller than the sample's 4.2.
            - text: The probability that the two population means are equal is only 0.009
              why: The p-value assumes equal means and gives the chance of such data, not the other way around.
        steps:
          - title: Make the decision
            text: |
              The p-value of 0.009 is below 0.01, so reject the null of equal population means in favor of a higher morning mean.
          - title: See how much that says about size
            text: |
              The standard error is $4.2/2.41 \approx 1.7$ points, so the true gap could be a few points smaller or larger than 4.2.
          - title: Set the scope from the design
            text: |
              Random sampling extends the result to all students in those sections. Nobody was assigned to a section, so it does not show that the time of day is the cause.
        takeaway: A significant test is convincing evidence that a gap exists, but it does not say how large the gap is or what causes it.
      - id: two-sample-decision
        title: Testing two kinds of mulch
        skill: 6
        kind: chain
        variants:
          - {m1: 46.5, s1: 6, n1: 12, m2: 41.5, s2: 8, n2: 16, df: 26, c1: 1.706, c2: 2.056, ask: 'straw gives a greater mean yield than bark', sides: 1}
          - {m1: 52.7, s1: 5, n1: 10, m2: 48.0, s2: 7, n2: 14, df: 22, c1: 1.717, c2: 2.074, ask: 'the two mulches give different mean yields', sides: 2}
          - {m1: 39.6, s1: 4, n1: 16, m2: 36.0, s2: 6, n2: 12, df: 18, c1: 1.734, c2: 2.101, ask: 'straw gives a greater mean yield than bark', sides: 1}
        let:
          se: sqrt(s1^2 / n1 + s2^2 / n2)
          t: (m1 - m2) / se
          crit: 'sides == 1 ? c1 : c2'
          yes: 't > crit ? 1 : 0'
        prompt: |
          A grower randomly assigns strawberry beds to two mulches to test, at $\alpha = 0.05$, whether @{ask}. The yields, in kilograms, show no strong skew or outliers.

          | Mulch | $n$ | Mean | SD |
          |---|---|---|---|
          | Straw | @{n1} | @{m1} | @{s1} |
          | Bark | @{n2} | @{m2} | @{s2} |

          The test has about @{df} df, for which the right-tail area is 0.05 at @{c1} and 0.025 at @{c2}. What are the statistic and the decision?
        choice:
          show: '$t = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[t, yes]'}
          wrong:
            - value: '[t, 1 - yes]'
              why: '@{sides == 1 ? "That uses the two-sided cutoff. The grower named a direction, so all of the 0.05 goes in one tail." : "That uses the one-sided cutoff. A test for any difference puts only 0.025 in each tail."}'
            - value: '[(m1 - m2) / (s1 / sqrt(n1) + s2 / sqrt(n2)), 0]'
              why: That adds the two standard errors in place of their squares, which overstates the noise.
            - value: '[(m1 - m2) / sqrt(s1 / n1 + s2 / n2), 1]'
              why: That leaves the standard deviations unsquared, which understates the noise.
        verify: P = sides * (0.5 - integrate(f(u) = gamma((df + 1) / 2) / (sqrt(df * pi) * gamma(df / 2)) * (1 + u^2 / df)^(-(df + 1) / 2), 0, answer[1])); near(answer[1]^2 * (n2 * s1^2 + n1 * s2^2), n1 * n2 * (m1 - m2)^2) and (answer[2] == 1) == (P < 0.05)
        steps:
          - title: Find the standard error of the gap
            text: |
              The beds form two independent groups, so add the variances of their means.
              $$\sqrt{\frac{@{s1}^2}{@{n1}} + \frac{@{s2}^2}{@{n2}}} \approx @{fix(se, 3)}$$
          - title: Standardize the gap
            text: |
              The null says that the true difference is 0.
              $$t = \frac{@{m1} - @{m2}}{@{fix(se, 3)}} \approx @{fix(t, 2)}$$
          - title: Choose the cutoff that fits the alternative
            text: |
              The question is @{sides == 1 ? "one-sided, so all of the 0.05 lies in the upper tail" : "two-sided, so each tail gets 0.025"}, and the cutoff is @{crit}. The statistic @{yes == 1 ? "passes it, so there is" : "falls short, so there is not"} convincing evidence that @{ask}.
        takeaway: The same t statistic can be significant one-sided and not two-sided, so read the research question first.
      - id: overlapping-intervals
        title: Two intervals that overlap
        skill: 5
        kind: chain
        variants:
          - {m1: 46, a: 3, m2: 40, b: 4}
          - {m1: 73, a: 6, m2: 64, b: 8}
          - {m1: 95, a: 5, m2: 80, b: 12}
        let:
          d: m1 - m2
          m: sqrt(a^2 + b^2)
        prompt: |
          Independent random samples of households in two large cities give these 95% confidence intervals for the mean monthly water bill.

          | City | Interval |
          |---|---|
          | East | \$@{m1 - a} to \$@{m1 + a} |
          | West | \$@{m2 - b} to \$@{m2 + b} |

          Take $t^* = 2$ for every 95% interval. Which is the 95% confidence interval, in dollars, for the East mean minus the West mean?
        choice:
          show: '$@{fix(d - it, 1)}$ to $@{fix(d + it, 1)}$'
          right: {value: m}
          wrong:
            - value: a + b
              why: That subtracts opposite endpoints, which adds the margins. Independent samples rarely err that far in opposite directions.
            - value: b - a
              why: That subtracts matching endpoints, as if the two errors canceled. Both add uncertainty.
            - value: (a + b) / 2
              why: That averages the margins. A difference is less certain than either mean alone.
        verify: near(integrate(f(u) = exp(-u^2 / 2) / sqrt(2 * pi) * normalCdf(answer + u * b / 2, 0, a / 2), -8, 8), normalCdf(2), 0.0001)
        steps:
          - title: Recover each mean and standard error
            text: |
              The midpoints are @{m1} and @{m2}, and the margins are @{a} and @{b}. Dividing the margins by $t^* = 2$ gives standard errors of @{a / 2} and @{b / 2}.
          - title: Combine the standard errors
            text: |
              The samples are independent, so the squares add.
              $$\sqrt{@{a / 2}^2 + @{b / 2}^2} = @{m / 2}$$
          - title: Build the interval for the difference
            text: |
              The center is $@{m1} - @{m2} = @{d}$ and the margin is $2(@{m / 2}) = @{m}$, which gives $@{d - m}$ to $@{d + m}$. @{d > m ? "It excludes 0, so the difference is convincing even though the two separate intervals overlap." : "It includes 0, so equal means are plausible. The overlap alone could not have told us that."}
        takeaway: Margins of error for independent means combine like the legs of a right triangle, not by adding.
      - id: test-from-interval
        title: A one-sided test from an interval
        skill: 6
        kind: chain
        variants:
          - {lo: -0.4, hi: 7.6}
          - {lo: -1.5, hi: 10.5}
          - {lo: -0.3, hi: 11.7}
        let:
          d: round((lo + hi) / 2, 2)
          m: round((hi - lo) / 2, 2)
          t: 2 * d / m
          yes: 't > 1.671 ? 1 : 0'
        prompt: |
          An experiment was planned to test whether a new course gives a higher mean reading speed than the old one. The report gives only a 95% two-sample t interval for new minus old: $@{lo}$ to $@{hi}$ words per minute. It used 60 df, for which the right-tail area is 0.05 at 1.671 and 0.025 at 2.000. What are the statistic and decision for the planned test at $\alpha = 0.05$?
        choice:
          show: '$t = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[t, yes]'}
          wrong:
            - value: '[t, 1 - yes]'
              why: '@{yes == 1 ? "Zero is in the 95% interval, but that settles only the two-sided test. The one-sided cutoff is 1.671." : "Most of the interval is positive, but that is not enough. The statistic is under the cutoff of 1.671."}'
            - value: '[t / 2, 0]'
              why: That divides the difference by the margin of error, which is two standard errors.
            - value: '[d, 1]'
              why: That is the difference between the sample means. It still has to be divided by its standard error.
        verify: near((answer[1] - 2) / (answer[1] + 2), lo / hi) and (answer[2] == 1) == (lo + (hi - lo) * (2 - 1.671) / 4 > 0)
        steps:
          - title: Recover the estimate and the margin
            text: |
              The midpoint, @{d}, is the difference between the sample means. The margin is $@{hi} - @{d} = @{m}$.
          - title: Recover the standard error and the statistic
            text: |
              A 95% interval uses $t^* = 2.000$, so the standard error is $@{m}/2 = @{m / 2}$.
              $$t = \frac{@{d}}{@{m / 2}} = @{fix(t, 2)}$$
          - title: Use the cutoff for one tail
            text: |
              The planned alternative is "higher", so the cutoff at 0.05 is 1.671. @{yes == 1 ? "The statistic passes it, so reject the null, even though the two-sided interval contains 0." : "The statistic falls short, so the evidence for a higher mean is not convincing."}
        takeaway: A 95% interval matches a two-sided test at 0.05, so a one-sided test needs its own comparison.
