skills:
  - Tell paired samples from independent ones
  - Find the t statistic for paired differences
  - Test a difference between two independent means
  - Interpret an interval for a difference in means
  - Test two proportions with a pooled estimate
  - Judge the size of an effect in standard deviations
lessons:
  - id: paired-data
    title: Paired Data
    cards:
      - title: Does each value have a partner?
        text: |
          Two samples are **paired** when the design links each value in one with a particular value in the other: the same subject measured twice, or two subjects matched before treatment. They are **independent** when there is no such link.

          Testing the grip of 20 people's left and right hands gives paired data. Testing 20 climbers and 20 unrelated swimmers gives independent samples. Equal sizes do not make pairs, and pairs can never be formed by looking at the results.
      - title: Analyze the differences
        text: |
          Subtract within each pair, keeping the signs, and run a one-sample t test on the $n$ differences. With mean $\bar{d}$ and standard deviation $s_d$, the statistic for a true mean difference of zero is
          $$t = \frac{\bar{d}}{s_d/\sqrt{n}}$$
          It has $n - 1$ degrees of freedom. Three people whose right hands are stronger by 1, 3 and 5 kg have $\bar{d} = 3$ and $s_d = 2$.
          $$t = \frac{3}{2/\sqrt{3}} \approx 2.60$$
      - title: Why pairing helps
        text: |
          A strong person is strong in both hands, so subtracting cancels much of the variation between people. The **correlation** $r$, a number from −1 to 1, measures how closely the two readings move together. The variance of the differences is
          $$s_d^2 = s_1^2 + s_2^2 - 2r s_1 s_2$$
          If each hand has a standard deviation of 5 kg and $r = 0.92$, this is $25 + 25 - 46 = 4$, so $s_d = 2$ kg. With unrelated readings, $r = 0$ and $s_d$ is about 7 kg.
    problems:
      - id: which-is-paired
        title: Finding the paired design
        skill: 1
        variants:
          - {goal: 'prices at two supermarkets', yes: 'Price the same 30 products at both stores', same: 'Price 30 products drawn separately at each store', time: 'Sample 30 receipts at each store on the same day', split: 'Send 60 shoppers at random, 30 to each store', unit: product}
          - {goal: 'two kinds of sunscreen', yes: 'Put one kind on each arm of 30 people', same: 'Survey 30 users of one kind and 30 of the other', time: 'Test two groups of 30 at one beach on the same day', split: 'Assign 60 people at random, 30 to each kind', unit: person}
        prompt: |
          A consumer group wants to compare @{goal}. Which plan produces paired data?
        choice:
          right: '@{yes}'
          wrong:
            - text: '@{same}'
              why: The samples are the same size, but no member of one is tied to a particular member of the other.
            - text: '@{time}'
              why: A shared day makes the comparison fairer, but it does not say which value goes with which.
            - text: '@{split}'
              why: Random assignment makes two similar but independent groups. Each person supplies a single value.
        steps:
          - title: Try to give each value one natural partner
            text: |
              When each @{unit} is measured under both conditions, its two values belong together, and their difference has a meaning.
          - title: Try shuffling one of the lists
            text: |
              In the other three plans, either list of 30 could be put in any order without losing information. That is the mark of independent samples.
        takeaway: Data are paired when shuffling one of the two lists would destroy information.
      - id: t-from-differences
        title: A statistic for a typing course
        skill: 2
        variants:
          - {n: 16, a: 41.0, b: 44.5, s: 5.6}
          - {n: 25, a: 52.3, b: 54.1, s: 7.5}
          - {n: 9, a: 38.2, b: 43.0, s: 4.5}
        let:
          d: round(b - a, 1)
          se: s / sqrt(n)
        prompt: |
          Before a course, @{n} clerks type a mean of @{a} words per minute. Afterward, the same clerks type a mean of @{b}. Their individual gains have a standard deviation of @{s} words per minute. What is the t statistic for testing that the true mean gain is zero?
        number:
          answer: d / se
          decimals: 2
          slips:
            - value: d / s
              why: That compares the mean gain with the spread of single gains. It should be compared with its own standard error.
            - value: d / (s / sqrt(2 * n))
              why: That counts @{2 * n} measurements, but they reduce to only @{n} gains.
        verify: near(n * a + answer * s * sqrt(n), n * b)
        steps:
          - title: Find the mean of the gains
            text: |
              The mean of the differences equals the difference of the means: $@{b} - @{a} = @{d}$ words per minute.
          - title: Find its standard error
            text: |
              Each clerk supplies one gain, so this is a single sample of @{n}.
              $$\frac{@{s}}{\sqrt{@{n}}} = @{round(se, 4)}$$
          - title: Compare the mean gain with zero
            text: |
              The statistic counts the standard errors between them, and it has @{n - 1} degrees of freedom.
              $$t = \frac{@{d}}{@{round(se, 4)}} = @{fix(d / se, 2)}$$
        takeaway: A paired t test is a one-sample test whose sample size is the number of pairs.
      - id: two-repair-shops
        title: Quotes from two repair shops
        skill: 2
        kind: chain
        variants:
          - {a: [66, 91, 52, 120, 74], b: [62, 90, 45, 121, 70]}
          - {a: [86, 47, 133, 65, 99], b: [80, 45, 125, 60, 100]}
          - {a: [57, 111, 70, 95, 42], b: [60, 110, 75, 95, 45]}
        let:
          d: a - b
          m: mean(d)
          S: sum((d - m) .^ 2)
          s: sqrt(S / 4)
        prompt: |
          Five damaged bicycles are each taken to two shops for a repair quote, in dollars.

          | Bicycle | Shop A | Shop B |
          |---|---|---|
          | 1 | @{a[1]} | @{b[1]} |
          | 2 | @{a[2]} | @{b[2]} |
          | 3 | @{a[3]} | @{b[3]} |
          | 4 | @{a[4]} | @{b[4]} |
          | 5 | @{a[5]} | @{b[5]} |

          What is the t statistic that suits this design, for testing that the shops' mean quotes are equal? Take A minus B.
        number:
          answer: m / (s / sqrt(5))
          decimals: 2
          slips:
            - value: m / sqrt((variance(a) + variance(b)) / 5)
              why: That treats the columns as independent, so the large differences between bicycles swamp the gap between shops.
            - value: mean(abs(d)) / (std(abs(d)) / sqrt(5))
              why: That drops the signs of the differences. A bicycle for which the other shop charges more must count against the trend.
        verify: near(answer, (mean(a) - mean(b)) / sqrt((variance(a) + variance(b) - (a - mean(a)) * (b - mean(b)) / 2) / 5))
        steps:
          - title: Use the link between the columns
            text: |
              Both quotes in a row are for the same damage, so the data are paired. A minus B gives @{d}, with a mean of $@{m}$ dollars.
          - title: Measure how consistent the differences are
            text: |
              Their squared deviations from that mean are @{(d - m) .^ 2}, which add to @{S}.
              $$s_d = \sqrt{\frac{@{S}}{4}} \approx @{fix(s, 3)}$$
          - title: Divide the mean by its standard error
            text: |
              There are five differences.
              $$t = \frac{@{m}}{@{fix(s, 3)}/\sqrt{5}} \approx @{fix(m / (s / sqrt(5)), 2)}$$
        takeaway: Subtracting within pairs removes the variation between subjects before the test is run.
      - id: pairs-made-afterward
        title: Lining up two sorted lists
        skill: 1
        kind: chain
        prompt: |
          Twenty plants are split at random into two groups of 10, each with its own fertilizer. After the harvest, an analyst sorts each group by yield, pairs the best with the best and so on down, and runs a paired t test. Compared with the two-sample test that fits the design, what does this tend to do?
        choice:
          right: It shrinks the standard error and overstates the evidence
          wrong:
            - text: It shrinks the standard error and is a valid gain in power
              why: That would be true of pairs matched before treatment. Sorting makes any two lists move together, even pure noise.
            - text: It enlarges the mean difference and overstates the evidence
              why: The mean of the differences is the difference of the group means, however the plants are paired.
            - text: It changes nothing, since the same 20 yields are being used
              why: The means are unchanged, but the spread of the differences depends on which yields are paired.
        steps:
          - title: Ask what the design linked
            text: |
              Nothing ties a plant to any one plant in the other group, so the samples are independent.
          - title: Follow the top of the t statistic
            text: |
              Reordering a group leaves its mean alone, so the mean difference is the same under any pairing.
          - title: Follow the bottom
            text: |
              Try yields of 9, 3, 6 against 2, 5, 7. As listed, the differences are 7, −2 and −1. After sorting they are 1, 1 and 2. The mean is the same, but it now looks far more consistent, so $t$ is inflated.
        takeaway: Pairs must come from the design, because pairing on the outcome manufactures precision.
      - id: paired-from-correlation
        title: A paired test from a published summary
        skill: 2
        kind: chain
        variants:
          - {n: 16, s1: 8, s2: 10, r: 0.8, d: 3}
          - {n: 25, s1: 12, s2: 10, r: 0.75, d: 4}
          - {n: 36, s1: 9, s2: 9, r: 0.5, d: 2.4}
        let:
          C: round(2 * r * s1 * s2, 6)
          V: s1^2 + s2^2 - C
        prompt: |
          A paper reports the resting pulse of @{n} people before and after a training program. The mean fell by @{d} beats per minute. The standard deviation was @{s1} before and @{s2} after, and the correlation between the two readings was @{r}. What is the paired t statistic, taking before minus after?
        number:
          answer: d / sqrt(V / n)
          decimals: 2
          slips:
            - value: d / sqrt((s1^2 + s2^2) / n)
              why: That leaves out the correlation, as if different people had been measured before and after.
            - value: d / sqrt((s1^2 + s2^2 + C) / n)
              why: That adds the correlation term. Readings that move together make their difference less variable.
            - value: d / (V / sqrt(n))
              why: That uses the variance of the differences, @{V}, where their standard deviation belongs.
        verify: before = s1 * [-1, 0, 1]; after = s2 * (r * [-1, 0, 1] + sqrt((1 - r^2) / 3) * [1, -2, 1]); near(answer * std(before - after), d * sqrt(n))
        steps:
          - title: Find how much variation the pairing cancels
            text: |
              People with a high pulse before tend to have one after. That shared part is $2r s_1 s_2$.
              $$2(@{r})(@{s1})(@{s2}) = @{C}$$
          - title: Find the spread of the differences
            text: |
              Take the shared part from the sum of the two variances.
              $$s_d = \sqrt{@{s1^2} + @{s2^2} - @{C}} = @{sqrt(V)}$$
          - title: Form the paired statistic
            text: |
              The mean difference is @{d}, from @{n} pairs.
              $$t = \frac{@{d}}{@{sqrt(V)}/\sqrt{@{n}}} = @{fix(d / sqrt(V / n), 2)}$$
              Ignoring the pairing would have given only @{fix(d / sqrt((s1^2 + s2^2) / n), 2)}.
        takeaway: The more strongly paired readings move together, the more precisely their mean difference is known.
  - id: independent-means
    title: Two Independent Means
    cards:
      - title: Two sources of error
        text: |
          Each of two independent means has its own standard error, $s/\sqrt{n}$. Their **squares** add to give the squared standard error of the difference.
          $$\text{SE} = \sqrt{\frac{s_1^2}{n_1} + \frac{s_2^2}{n_2}}$$
          **Welch's t test** of equal population means divides the observed gap by this SE. It does not assume equal spreads, and software supplies its degrees of freedom.

          Means of 90 and 64, with standard errors of 5 and 12, have $\text{SE} = \sqrt{25 + 144} = 13$, so $t = 26/13 = 2$.
      - title: An interval shows direction and size
        text: |
          The interval $(\bar{x}_1 - \bar{x}_2) \pm t^* \cdot \text{SE}$ lists the plausible values of $\mu_1 - \mu_2$. Positive values mean that the first population has the higher mean, and negative values mean that the second does.

          Ask two things. Is zero inside? If so, the means may be equal. Is any gap large enough to matter inside? If not, the means are close for practical purposes.

          If only a gap of 10 points matters, an interval of 1 to 4 shows a real but unimportant difference, while −3 to 15 settles nothing.
    problems:
      - id: welch-statistic
        title: A statistic for two kinds of glue
        skill: 3
        variants:
          - {n1: 12, m1: 84, s1: 6, n2: 20, m2: 78, s2: 10}
          - {n1: 16, m1: 65, s1: 8, n2: 10, m2: 69, s2: 5}
          - {n1: 18, m1: 97, s1: 12, n2: 27, m2: 88, s2: 9}
        let:
          A: s1^2 / n1
          B: s2^2 / n2
        prompt: |
          Wooden joints are randomly assigned to two glues, and the force needed to break each is measured in newtons.

          | Glue | $n$ | Mean | SD |
          |---|---|---|---|
          | A | @{n1} | @{m1} | @{s1} |
          | B | @{n2} | @{m2} | @{s2} |

          What is Welch's (unpooled) t statistic for A minus B?
        number:
          answer: (m1 - m2) / sqrt(A + B)
          decimals: 2
          slips:
            - value: (m1 - m2) / (sqrt(A) + sqrt(B))
              why: That adds the two standard errors directly. Independent errors partly cancel, so add their squares.
            - value: (m1 - m2) / sqrt(s1^2 + s2^2)
              why: That leaves out the sample sizes, so it describes the gap between two single joints.
        verify: near(answer * sqrt(n2 * s1^2 + n1 * s2^2), (m1 - m2) * sqrt(n1 * n2))
        steps:
          - title: Find the squared standard error of each mean
            text: |
              Each glue has its own spread and its own number of joints. A gives $@{s1}^2/@{n1} = @{A}$, and B gives $@{s2}^2/@{n2} = @{B}$.
          - title: Combine them
            text: |
              Chance in either group disturbs the gap, so the two add.
              $$\text{SE} = \sqrt{@{A} + @{B}} \approx @{fix(sqrt(A + B), 3)}\ \text{N}$$
          - title: Measure the gap in standard errors
            text: |
              Equal population means would put the gap near zero.
              $$t = \frac{@{m1} - @{m2}}{@{fix(sqrt(A + B), 3)}} \approx @{fix((m1 - m2) / sqrt(A + B), 2)}$$
        takeaway: For independent means, add the squared standard errors and then take the root.
      - id: negative-interval
        title: An interval below zero
        skill: 4
        variants:
          - {a: 7, b: 2}
          - {a: 11, b: 3}
        prompt: |
          A warehouse randomly assigns orders to a new or an old packing method. A 95% confidence interval for the difference in mean packing time, new minus old, is $-@{a}$ to $-@{b}$ seconds. What can it say with 95% confidence?
        choice:
          right: The new method is @{b} to @{a} seconds faster on average
          wrong:
            - text: The old method is @{b} to @{a} seconds faster on average
              why: New minus old is negative, so the new times are the smaller ones, and a smaller time is faster.
            - text: The new method is @{b} to @{a} seconds faster on each order
              why: The interval is for a difference between means. Single orders vary much more, and some may be slower.
            - text: The methods may well be equally fast on average
              why: Equal means would be a difference of zero, which lies outside the interval.
        steps:
          - title: Check whether zero is plausible
            text: |
              Both limits are negative, so the data give convincing evidence that the mean times differ.
          - title: Read the sign in context
            text: |
              The subtraction is new minus old. A negative result means that the new method takes less time.
          - title: Say what the limits measure
            text: |
              They bound the saving in the mean time, which is plausibly as little as @{b} seconds or as much as @{a}.
        takeaway: Read an interval for a difference with the order of subtraction in hand.
      - id: close-enough
        title: Whether a gap is large enough to matter
        skill: 4
        kind: chain
        variants:
          - {d: 2, se: 0.5, key: small}
          - {d: 3, se: 2.5, key: open}
          - {d: 1, se: 1.5, key: same}
          - {d: 9, se: 1.5, key: big}
        let:
          lo: d - 2 * se
          hi: d + 2 * se
        prompt: |
          In independent random samples, a brand-name battery outlasts a generic one by a mean of @{plural(d, "minute")}. The standard error of that difference is @{se} minutes. A buyer considers a gap in mean life important only if it exceeds 5 minutes. Using $t^* = 2$, what does the 95% confidence interval indicate?
        choice:
          pick: key
          options:
            - id: small
              text: There is a gap, but not an important one
              why: That needs an interval wholly between 0 and 5. This one runs from $@{lo}$ to $@{hi}$.
            - id: big
              text: There is a gap, and it is an important one
              why: That needs even the lower limit to exceed 5, but it is $@{lo}$.
            - id: same
              text: There may be no gap, and any gap is unimportant
              why: '@{lo > 0 ? "Zero is outside the interval, so equal means are not plausible." : "Zero is plausible, but so are gaps above 5 minutes. A result that is not significant does not show that the means are close."}'
            - id: open
              text: There may be no gap, or there may be an important one
              why: That needs an interval that holds both 0 and values beyond 5. This one runs from $@{lo}$ to $@{hi}$.
        verify: 'answer == (d / se > 2 ? ((d - 5) / se > 2 ? "big" : "small") : ((5 - d) / se > 2 ? "same" : "open"))'
        steps:
          - title: Build the interval
            text: |
              The margin is $2(@{se}) = @{2 * se}$, so the plausible gaps run from $@{lo}$ to $@{hi}$ minutes.
          - title: Compare it with zero
            text: |
              @{lo > 0 ? "Every plausible gap is positive, so there is convincing evidence that the brand-name battery lasts longer." : "Zero is inside, so the two mean lives may be equal."}
          - title: Compare it with the gap that matters
            text: |
              @{lo > 5 ? "Even the smallest plausible gap exceeds 5 minutes, so the difference is important." : hi > 5 ? "Gaps above 5 minutes are also plausible. The study is too imprecise to settle the question." : "No plausible gap reaches 5 minutes in either direction, so the buyer can treat the batteries as equivalent."}
        takeaway: Compare an interval both with zero and with the smallest difference that would matter.
      - id: share-the-sample
        title: Dividing tests between two processes
        skill: 3
        kind: chain
        variants:
          - {s1: 12, s2: 4, N: 80}
          - {s1: 5, s2: 10, N: 60}
          - {s1: 9, s2: 6, N: 130}
        let:
          a: N * s1 / (s1 + s2)
          b: N * s1^2 / (s1^2 + s2^2)
          ns: sort([a, b, N / 2, N - a])
          V: map(ns, f(k) = s1^2 / k + s2^2 / (N - k))
        prompt: |
          An engineer will compare the mean strengths of parts from two processes with Welch's t test. She expects standard deviations of @{s1} MPa for process A and @{s2} MPa for process B, and she can test @{N} parts in all. Which of these splits gives the smallest standard error for the difference?
        choice:
          show: '@{it} from A and @{N - it} from B'
          right: {value: a}
          wrong:
            - value: N / 2
              why: Equal groups are best only when the spreads are equal. The noisier mean gains more from extra parts.
            - value: N - a
              why: That gives more parts to the steadier process, whose mean is already the better known.
            - value: b
              why: That makes the two means equally precise, but it overshoots and leaves too few parts for the steadier process.
        verify: abs(answer - argmin(g(k) = s1^2 / k + s2^2 / (N - k), 1, N - 1)) < 0.01
        steps:
          - title: Write the quantity to be made small
            text: |
              The standard error is smallest when its square is.
              $$\text{SE}^2 = \frac{@{s1^2}}{n_A} + \frac{@{s2^2}}{n_B}$$
          - title: Try each split
            text: |
              Moving a part to one process shrinks that term and enlarges the other.

              | $n_A$ | $n_B$ | $\text{SE}^2$ |
              |---|---|---|
              | @{ns[1]} | @{N - ns[1]} | @{fix(V[1], 2)} |
              | @{ns[2]} | @{N - ns[2]} | @{fix(V[2], 2)} |
              | @{ns[3]} | @{N - ns[3]} | @{fix(V[3], 2)} |
              | @{ns[4]} | @{N - ns[4]} | @{fix(V[4], 2)} |
          - title: Look at the pattern in the best one
            text: |
              The smallest value comes from @{a} and @{N - a} parts. These sizes are in the same ratio as the standard deviations, @{s1} to @{s2}.
        takeaway: A difference is estimated best when the group sizes are in proportion to the standard deviations.
      - id: one-significant-one-not
        title: One diet is significant and one is not
        skill: 3
        kind: chain
        variants:
          - {m1: 6.0, a: 2.4, m2: 3.0, b: 1.8}
          - {m1: 9.0, a: 4.0, m2: 1.5, b: 3.0}
          - {m1: 7.0, a: 1.6, m2: 1.6, b: 1.2}
        let:
          se: sqrt(a^2 + b^2)
          t: (m1 - m2) / se
          w: m1 / a - m2 / b
        prompt: |
          Volunteers are randomly assigned to two diets. The table gives each group's mean drop in cholesterol, in mg/dL, with its standard error. The drop is significant for diet A but not for diet B.

          | Diet | Mean drop | SE |
          |---|---|---|
          | A | @{m1} | @{a} |
          | B | @{m2} | @{b} |

          Using a critical value of 2.00, what does a test of the difference **between** the diets give?
        choice:
          show: '$t = @{fix(it, 2)}$, which is @{it > 2 ? "significant" : "not significant"}'
          right: {value: t}
          wrong:
            - value: m1 / a
              why: That compares diet A with no change at all. It has to be compared with diet B, which is uncertain too.
            - value: w
              why: That subtracts the two separate t statistics. Subtract the means, and divide by the standard error of that gap.
            - value: (m1 - m2) / (a - b)
              why: That subtracts the standard errors along with the means. A difference is less certain than either mean.
        verify: near(normalCdf(answer), integrate(f(u) = exp(-u^2 / 2) / sqrt(2 * pi) * normalCdf(m1 + a * u, m2, b), -8, 8), 0.00001)
        steps:
          - title: Estimate the quantity that the question is about
            text: |
              The two separate tests each compare a diet with zero. The gap between the diets is $@{m1} - @{m2} = @{fix(m1 - m2, 1)}$ mg/dL.
          - title: Find the standard error of the gap
            text: |
              The table already gives standard errors, so no sample sizes are needed. Add their squares.
              $$\sqrt{@{a}^2 + @{b}^2} = @{fix(se, 1)}$$
          - title: Test the gap itself
            text: |
              Divide the gap by its own standard error.
              $$t = \frac{@{fix(m1 - m2, 1)}}{@{fix(se, 1)}} = @{fix(t, 2)}$$
              @{t > 2 ? "This exceeds 2.00, so the diets differ significantly. The two separate verdicts could not have shown that." : "This is under 2.00. Although their separate verdicts differ, the diets do not differ significantly from each other."}
        takeaway: One significant result beside one that is not does not show a difference, so test the difference directly.
  - id: proportions-and-effect-sizes
    title: Two Proportions and Effect Sizes
    cards:
      - title: Testing two proportions
        text: |
          If two populations share one proportion, the best estimate of it is the **pooled** value $\hat{p}$: all the successes over all the trials. A test of equal proportions uses it in the standard error.
          $$\text{SE} = \sqrt{\hat{p}(1 - \hat{p})\left(\frac{1}{n_1} + \frac{1}{n_2}\right)}$$
          For 50 of 200 against 30 of 200, $\hat{p} = 0.2$ and the SE is 0.04.
          $$z = \frac{0.25 - 0.15}{0.04} = 2.5$$
          This exceeds 1.96, so it is significant in a two-sided test at the 0.05 level.
      - title: How big is the effect?
        text: |
          **Cohen's d** measures a gap between means in standard deviations of individuals, so it can be compared across different scales.
          $$d = \frac{\bar{x}_1 - \bar{x}_2}{s_p}$$
          The **pooled variance** $s_p^2$ averages the two variances, weighted by their degrees of freedom.
          $$\frac{(n_1 - 1)s_1^2 + (n_2 - 1)s_2^2}{n_1 + n_2 - 2}$$
          A gap of 3 with $s_p = 15$ has $d = 0.2$. As a rough guide, 0.2 is small, 0.5 is medium and 0.8 is large, though what matters depends on the context.
      - title: Significant does not mean large
        text: |
          A t statistic divides the gap by a standard error, which shrinks as the samples grow. For two groups of $n$ each, that standard error is $s_p\sqrt{2/n}$, so
          $$t = d\sqrt{\frac{n}{2}}$$
          An effect of $d = 0.2$ gives $t = 1$ with 50 people in each group, but $t = 4$ with 800. The evidence is much stronger, while the effect is just as small.
    problems:
      - id: rank-effect-sizes
        title: Four programs on four scales
        skill: 6
        prompt: |
          Four tutoring programs were each compared with a control group, on different tests. Each result gives the gain in mean score, the pooled standard deviation (SD) and the size of each group. Order the results by Cohen's d, smallest first.
        order:
          - text: Gain 20, SD 100, $n = 2000$
            why: It has the largest gain and the largest study, but the gain is only 0.2 standard deviations.
          - text: Gain 6, SD 15, $n = 300$
            why: Six points on this scale is 0.4 standard deviations.
          - text: Gain 0.3, SD 0.5, $n = 80$
            why: The gain looks tiny, but scores vary so little that it is 0.6 standard deviations.
          - text: Gain 4, SD 5, $n = 25$
            why: Its estimate of 0.8 is the largest, though a small study makes it the least certain.
        steps:
          - title: Decide which numbers matter
            text: |
              Cohen's d compares a gain with the spread of individual scores. The group size affects how precisely it is known, but it is not part of the formula.
          - title: Put every gain on the same scale
            text: |
              Dividing each gain by its SD gives $20/100 = 0.2$, $6/15 = 0.4$, $0.3/0.5 = 0.6$ and $4/5 = 0.8$.
          - title: Compare with the raw gains
            text: |
              The gain of 20 points is the smallest effect. Students on that test routinely differ by 100 points, so the two groups still overlap almost entirely.
        takeaway: Dividing by the standard deviation makes effects on different scales comparable.
      - id: two-subject-lines
        title: Comparing two email subject lines
        skill: 5
        variants:
          - {k1: 66, n1: 200, k2: 84, n2: 400}
          - {k1: 45, n1: 300, k2: 115, n2: 500}
          - {k1: 36, n1: 150, k2: 54, n2: 350}
        let:
          p1: k1 / n1
          p2: k2 / n2
          c: (k1 + k2) / (n1 + n2)
          V: round(c * (1 - c), 6)
          se: sqrt(V / n1 + V / n2)
        prompt: |
          A charity randomly assigns one of two subject lines to each email. Line A is opened by @{k1} of @{n1} readers, and line B by @{k2} of @{n2}. What is the pooled z statistic for testing that the true open rates are equal? Take A minus B.
        number:
          answer: (p1 - p2) / se
          decimals: 2
          slips:
            - value: (p1 - p2) / sqrt(p1 * (1 - p1) / n1 + p2 * (1 - p2) / n2)
              why: That keeps the two separate rates in the standard error. Under the null they share one rate, @{c}.
            - value: (p1 - p2) / sqrt(V / (n1 + n2))
              why: That is the standard error of one proportion from @{n1 + n2} readers. A difference needs a term for each group.
        verify: near(answer, (k1 - n1 * (k1 + k2) / (n1 + n2)) / sqrt(n1 * n2 * (k1 + k2) * (n1 + n2 - k1 - k2) / (n1 + n2)^3))
        steps:
          - title: Find the gap to be tested
            text: |
              The groups differ in size, so compare rates and not counts.
              $$\frac{@{k1}}{@{n1}} - \frac{@{k2}}{@{n2}} \approx @{fix(p1 - p2, 4)}$$
          - title: Estimate the rate if the line makes no difference
            text: |
              All the readers then form one sample, so $\hat{p} = @{k1 + k2}/@{n1 + n2} = @{c}$, and $\hat{p}(1 - \hat{p}) = @{V}$.
          - title: Find the standard error
            text: |
              Each group contributes according to its own size.
              $$\sqrt{\frac{@{V}}{@{n1}} + \frac{@{V}}{@{n2}}} \approx @{fix(se, 5)}$$
          - title: Standardize the gap
            text: |
              The sign shows that line @{p1 > p2 ? "A" : "B"} did better.
              $$z = \frac{@{fix(p1 - p2, 4)}}{@{fix(se, 5)}} \approx @{fix((p1 - p2) / se, 2)}$$
        takeaway: A test of equal proportions builds its standard error from the rate of both groups combined.
      - id: pooled-effect-size
        title: An effect size from unequal groups
        skill: 6
        kind: chain
        variants:
          - {n1: 11, m1: 75, s1: 6, n2: 21, m2: 70, s2: 9}
          - {n1: 31, m1: 68, s1: 10, n2: 11, m2: 58, s2: 16}
          - {n1: 16, m1: 66, s1: 8, n2: 46, m2: 62, s2: 14}
        let:
          V: ((n1 - 1) * s1^2 + (n2 - 1) * s2^2) / (n1 + n2 - 2)
          d: (m1 - m2) / sqrt(V)
        prompt: |
          Students prepared for a test either by quizzing themselves or by rereading.

          | Method | $n$ | Mean | SD |
          |---|---|---|---|
          | Quiz | @{n1} | @{m1} | @{s1} |
          | Reread | @{n2} | @{m2} | @{s2} |

          What is Cohen's d for quizzing minus rereading? Pool the variances, weighting each by its degrees of freedom.
        number:
          answer: d
          decimals: 2
          slips:
            - value: (m1 - m2) / ((s1 + s2) / 2)
              why: That averages the two standard deviations equally. Average the variances, with more weight on the larger group.
            - value: (m1 - m2) / sqrt(V / n1 + V / n2)
              why: That divides by a standard error, which gives a t statistic. An effect size uses the spread of individuals.
        verify: u = 1:n1; w = 1:n2; dev = concat(s1 * (u - mean(u)) / std(u), s2 * (w - mean(w)) / std(w)); near(answer * norm(dev) / sqrt(n1 + n2 - 2), m1 - m2)
        steps:
          - title: Pool the two variances
            text: |
              The groups have @{n1 - 1} and @{n2 - 1} degrees of freedom, so the larger one counts for more.
              $$\frac{@{n1 - 1}(@{s1^2}) + @{n2 - 1}(@{s2^2})}{@{n1 + n2 - 2}} = @{V}$$
          - title: Return to points
            text: |
              The root, $\sqrt{@{V}} \approx @{fix(sqrt(V), 2)}$, is the typical spread of students who used the same method. It lies between @{s1} and @{s2}, as it must.
          - title: Express the gap in that unit
            text: |
              The quiz group is ahead by this many standard deviations.
              $$d = \frac{@{m1} - @{m2}}{@{fix(sqrt(V), 2)}} \approx @{fix(d, 2)}$$
        takeaway: An effect size divides by a standard deviation, while a test statistic divides by a standard error.
      - id: effect-behind-a-statistic
        title: The effect behind a significant result
        skill: 6
        kind: chain
        variants:
          - {t: 5.0, n: 5000}
          - {t: 3.2, n: 32}
          - {t: 4.0, n: 128}
        let:
          k: sqrt(2 / n)
          d: round(t * k, 6)
        prompt: |
          An experiment on a sleep app has @{commas(n)} people in each of two groups. It reports a significant gain in mean sleep, with a pooled two-sample statistic of $t = @{t}$. How large is the gain, measured in pooled standard deviations (Cohen's d)?
        choice:
          show: '$d = @{fix(it, 2)}$'
          right: {value: d}
          wrong:
            - value: t
              why: That is the gain in standard errors, which are much smaller than standard deviations.
            - value: t / sqrt(n)
              why: That is the conversion for one sample. Here two means each add error, which brings in a factor of $\sqrt{2}$.
            - value: t / sqrt(2 * n)
              why: That treats all @{commas(2 * n)} people as one sample, but the statistic compares two means of @{commas(n)} each.
        verify: near(answer * 40 / sqrt(40^2 / n + 40^2 / n), t)
        steps:
          - title: Write the standard error in standard deviations
            text: |
              With equal groups, the standard error of the gap is $s_p\sqrt{1/n + 1/n}$. The factor on $s_p$ is
              $$\sqrt{\frac{2}{@{n}}} = @{k}$$
          - title: Convert the gain from one unit to the other
            text: |
              The gain is @{t} standard errors, and each is @{k} of a standard deviation.
              $$d = @{t}(@{k}) = @{fix(d, 2)}$$
          - title: Judge its size
            text: |
              @{d < 0.2 ? "That is below even the usual mark of 0.2 for a small effect. The statistic is large because the study is huge." : d < 0.8 ? "That is a medium effect by the usual guide. The statistic alone could not have told us so." : "That is a large effect by the usual guide. It had to be sizable to stand out in so small a study."}
        takeaway: A t statistic mixes the size of an effect with the size of the study, and Cohen's d separates them.
      - id: visitors-for-significance
        title: How many visitors a gap needs
        skill: 5
        kind: chain
        variants:
          - {p1: 0.12, p2: 0.10}
          - {p1: 0.55, p2: 0.45}
          - {p1: 0.34, p2: 0.26}
        let:
          c: round((p1 + p2) / 2, 4)
          g: round(p1 - p2, 4)
          V: round(2 * c * (1 - c), 6)
          raw: 1.96^2 * V / g^2
        prompt: |
          Two versions of a web page are each shown to $n$ visitors. Suppose that the observed click rates come out at @{pct(p1)} and @{pct(p2)}. What is the smallest $n$ for which the pooled z statistic reaches 1.96? Ignore the fact that clicks come in whole numbers.
        number:
          answer: ceil(raw)
          slips:
            - value: ceil(raw / 2)
              why: That allows for chance in only one group. Both rates vary, so the standard error has $2/n$ under its root.
            - value: 2 * ceil(raw)
              why: That is the total for both versions. The question asks for the number who see each.
            - value: floor(raw)
              why: Rounding down leaves the statistic just short of 1.96.
        verify: zz(k) = (p1 - p2) / sqrt((p1 + p2) / 2 * (1 - (p1 + p2) / 2) * (1 / k + 1 / k)); zz(answer) >= 1.96 and zz(answer - 1) < 1.96
        steps:
          - title: Pool the two rates
            text: |
              The groups are the same size, so the pooled rate is the plain average, @{c}, whatever $n$ is.
          - title: Write the statistic in terms of n
            text: |
              The gap is @{g}. Under the root, the two groups give $2(@{c})(@{round(1 - c, 4)}) = @{V}$ over $n$.
              $$\frac{@{g}}{\sqrt{@{V}/n}} \ge 1.96$$
          - title: Square and solve
            text: |
              Square both sides, multiply by @{V}, and divide by the squared gap.
              $$n \ge \frac{1.96^2(@{V})}{@{g}^2} \approx @{fix(raw, 1)}$$
              Each version needs @{commas(ceil(raw))} visitors.
        takeaway: Any fixed gap becomes significant with enough data, and the amount needed grows as one over the gap squared.
