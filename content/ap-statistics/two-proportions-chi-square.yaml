skills:
  - Describe how a difference between sample proportions varies
  - Build a two-proportion interval and judge a claim with it
  - Carry out a two-proportion z test with the pooled proportion
  - Choose between homogeneity and independence, and state the hypotheses
  - Find expected counts and check conditions for a two-way table
  - Find a chi-square statistic and its degrees of freedom, and conclude
lessons:
  - id: difference-of-proportions
    title: Estimating a Difference in Proportions
    cards:
      - title: Both samples add uncertainty
        text: |
          For independent random samples, $\hat{p}_1 - \hat{p}_2$ has mean $p_1 - p_2$. Chance in either sample disturbs the difference, so the two **variances add**, and the standard deviation is
          $$\sqrt{\frac{p_1(1 - p_1)}{n_1} + \frac{p_2(1 - p_2)}{n_2}}$$
          If the separate standard deviations are 0.03 and 0.04, that of the difference is
          $$\sqrt{0.03^2 + 0.04^2} = 0.05$$
          The shape is roughly normal when each sample expects at least 10 successes and 10 failures.
      - title: An interval for the difference
        text: |
          Put each sample's own $\hat{p}$ in the standard deviation formula to get the standard error, SE. The interval is
          $$(\hat{p}_1 - \hat{p}_2) \pm z^* \cdot \text{SE}$$
          It needs two independent random samples, each at most 10% of its population, or else a randomized experiment. All four observed counts should be at least 10.

          With sample proportions of 0.6 and 0.4 from 192 people each, the SE is 0.05. The 95% interval is $0.2 \pm 0.098$, or 0.102 to 0.298.
      - title: Look for zero
        text: |
          An interval lists the plausible values of $p_1 - p_2$. If all are positive, there is convincing evidence that $p_1$ is greater. If all are negative, the evidence favors $p_2$.

          An interval such as −0.04 to 0.10 contains 0, so equal proportions are plausible. That does not show that they are equal, since a gap of 0.09 is plausible too. A claim is well supported only when every value in the interval agrees with it.
    problems:
      - id: spread-of-difference
        title: Spread of a gap between two samples
        skill: 1
        variants:
          - {p1: 0.6, n1: 150, p2: 0.5, n2: 100}
          - {p1: 0.3, n1: 200, p2: 0.2, n2: 80}
          - {p1: 0.8, n1: 50, p2: 0.4, n2: 120}
        let:
          A: round(p1 * (1 - p1) / n1, 6)
          B: round(p2 * (1 - p2) / n2, 6)
        prompt: |
          At a very large university, @{pct(p1)} of undergraduates and @{pct(p2)} of graduate students use the gym. Independent random samples of @{n1} undergraduates and @{n2} graduate students are taken. What is the standard deviation of the difference between the two sample proportions?
        number:
          answer: sqrt(A + B)
          decimals: 3
          slips:
            - value: sqrt(A) + sqrt(B)
              why: That adds the standard deviations. Independent errors partly offset each other, so it is the variances that add.
            - value: sqrt(abs(A - B))
              why: That subtracts the variances. Both samples add uncertainty, even in a difference.
        verify: near(answer^2, sumOf(f(k) = (k / n1 - p1)^2 * binomialPmf(k, n1, p1), 0, n1) + sumOf(g(k) = (k / n2 - p2)^2 * binomialPmf(k, n2, p2), 0, n2))
        steps:
          - title: Find the variance for the undergraduates
            text: |
              Hold off on the square root, because variances are what combine.
              $$\frac{@{p1}(@{fix(1 - p1, 1)})}{@{n1}} = @{A}$$
          - title: Find the variance for the graduate students
            text: |
              This sample has its own proportion and size.
              $$\frac{@{p2}(@{fix(1 - p2, 1)})}{@{n2}} = @{B}$$
          - title: Add them and take the root
            text: |
              The samples are independent, so each contributes its full variance.
              $$\sqrt{@{A} + @{B}} \approx @{fix(sqrt(A + B), 3)}$$
        takeaway: For a difference of independent statistics, add the variances and then take the root.
      - id: read-four-intervals
        title: Reading intervals for a difference
        skill: 2
        prompt: |
          Each of four studies gives a 95% confidence interval for $p_A - p_B$, the cure rate of drug A minus that of drug B. Match each interval to the strongest conclusion that it supports.
        match:
          - left: $(0.02, 0.16)$
            right: A is better, perhaps only slightly
            why: Every value is positive, but some are close to 0.
          - left: $(0.12, 0.26)$
            right: A is better by over 10 points
            why: Even the lowest plausible difference is above 0.10.
          - left: $(-0.16, -0.02)$
            right: B is better, perhaps only slightly
            why: A negative value of A minus B means that B cures more.
          - left: $(-0.02, 0.26)$
            right: Either drug could be better
            why: The interval holds both negative and positive values.
        steps:
          - title: Decide what the sign means
            text: |
              The difference is A minus B, so positive values favor A and negative values favor B.
          - title: Check each interval for zero
            text: |
              Only $(-0.02, 0.26)$ contains 0. It leans toward A, but it cannot rule out a tie or a small edge for B.
          - title: Use the end nearest zero for the size
            text: |
              That end is the smallest plausible advantage. It is 12 percentage points for $(0.12, 0.26)$, but just 2 for the other two intervals.
        takeaway: An interval supports a claim only when all of its values agree with the claim.
      - id: sizes-for-normality
        title: Sample sizes for a normal model
        skill: 1
        variants:
          - {p1: 0.04, p2: 0.10, ok: [300, 120], w1: [120, 300], w2: [200, 200], w3: [400, 60]}
          - {p1: 0.05, p2: 0.20, ok: [240, 60], w1: [60, 240], w2: [150, 150], w3: [300, 40]}
          - {p1: 0.02, p2: 0.08, ok: [600, 150], w1: [150, 600], w2: [400, 400], w3: [800, 100]}
        prompt: |
          Suppose that @{pct(p1)} of the tiles from kiln A and @{pct(p2)} of those from kiln B are flawed. Independent random samples will be taken from their very large outputs. Which sample sizes meet the usual condition, with counts of at least 10, for $\hat{p}_A - \hat{p}_B$ to be approximately normal?
        choice:
          show: '@{it[1]} from A and @{it[2]} from B'
          right: {value: ok}
          wrong:
            - value: w1
              why: The larger sample has gone to the wrong kiln. Kiln A would expect only @{round(w1[1] * p1, 1)} flawed tiles.
            - value: w2
              why: Equal sizes are not required, and these give kiln A only @{round(w2[1] * p1, 1)} expected flaws.
            - value: w3
              why: A large total cannot rescue a small count. Kiln B would expect only @{round(w3[2] * p2, 1)} flawed tiles.
        verify: min(answer[1] * p1, answer[1] * (1 - p1), answer[2] * p2, answer[2] * (1 - p2)) >= 10
        steps:
          - title: Find which counts could be too small
            text: |
              Each sample must expect at least 10 flawed and 10 good tiles. Flaws are rare, so they set the limit for both kilns.
          - title: Find the least size for each kiln
            text: |
              Solve $np \ge 10$ separately. Kiln A needs $10/@{p1} = @{round(10 / p1)}$ tiles, and kiln B needs $10/@{p2} = @{round(10 / p2)}$.
          - title: Require both at once
            text: |
              Only @{ok[1]} and @{ok[2]} clear both limits, with @{round(ok[1] * p1)} and @{round(ok[2] * p2)} expected flaws.
        takeaway: The large counts condition applies to each sample separately, so the rarer trait needs the bigger sample.
      - id: same-people-twice
        title: A poll before and after a debate
        skill: 2
        prompt: |
          A random sample of 400 of a state's voters is asked about a proposal, and 180 approve. After a televised debate, the same 400 are asked again, and 212 approve. An analyst uses a two-proportion z interval to estimate the change in statewide approval. Is that appropriate?
        choice:
          right: No, because the two sets of answers are not independent
          wrong:
            - text: Yes, because all four of the counts are at least 10
              why: The counts are large enough, but that is only one condition. The standard error also needs independent samples.
            - text: Yes, because the sample is random and under 10% of voters
              why: That makes different voters nearly independent, but it does not make one voter's two answers independent.
            - text: No, because voters were not randomly assigned to the debate
              why: Random assignment would be needed to say that the debate caused the change, but not to estimate the change.
        steps:
          - title: Count the samples that were drawn
            text: |
              There are two proportions, 0.45 and 0.53, but they come from a single sample of 400 voters.
          - title: Ask whether one answer predicts the other
            text: |
              A voter who approved before is likely to approve after. A sample that happens to run high the first time will tend to run high again.
          - title: Compare with what the formula assumes
            text: |
              The two-proportion standard error adds two variances, which is valid only for independent samples. These answers are paired, so it does not apply.
        takeaway: Two-proportion methods need two independent groups, not one group measured twice.
      - id: reminder-interval
        title: An interval for the effect of a reminder
        skill: 2
        kind: chain
        variants:
          - {k1: 140, n1: 200, k2: 87, n2: 150}
          - {k1: 96, n1: 150, k2: 56, n2: 100}
          - {k1: 135, n1: 300, k2: 70, n2: 200}
        let:
          p1: k1 / n1
          p2: k2 / n2
          d: round(p1 - p2, 2)
          A: p1 * (1 - p1) / n1
          B: p2 * (1 - p2) / n2
          m: 1.96 * sqrt(A + B)
          w: 1.96 * (sqrt(A) + sqrt(B))
          u: 1.96 * sqrt((p1 * (1 - p1) + p2 * (1 - p2)) / (n1 + n2))
          yes: 'd > m ? 1 : 0'
        prompt: |
          A library randomly assigned borrowers to get a reminder by text or by email. Books came back on time from @{k1} of the @{n1} who got a text and @{k2} of the @{n2} who got an email. Which gives the 95% confidence interval ($z^* = 1.96$) for the difference in on-time rates, text minus email, and says correctly whether it is convincing evidence of a difference?
        choice:
          show: '$@{fix(d, 2)} \pm @{fix(it[1], 3)}$, @{it[2] == 1 ? "convincing" : "not convincing"}'
          right: {value: '[m, yes]'}
          wrong:
            - value: '[2 * m, 0]'
              why: That uses the interval's full width as its margin. The critical value already allows for both tails.
            - value: '[w, 0]'
              why: That adds the two standard errors. Add the variances, and then take the root.
            - value: '[u, 1]'
              why: That divides by all @{n1 + n2} borrowers. Each proportion is based on only its own group.
        verify: v = k1 * (n1 - k1) / n1^3 + k2 * (n2 - k2) / n2^3; near(normalCdf(answer[1], 0, sqrt(v)), 0.975, 0.0001) and (answer[2] == 1) == (normalCdf(k1 / n1 - k2 / n2, 0, sqrt(v)) > 0.975)
        steps:
          - title: Find the two rates and their gap
            text: |
              Text gives $@{k1}/@{n1} = @{fix(p1, 2)}$ and email gives $@{k2}/@{n2} = @{fix(p2, 2)}$, a difference of @{fix(d, 2)}.
          - title: Find each group's variance
            text: |
              An interval does not assume equal rates, so each group keeps its own.
              $$\frac{@{fix(p1, 2)}(@{fix(1 - p1, 2)})}{@{n1}} \approx @{fix(A, 6)}$$
              $$\frac{@{fix(p2, 2)}(@{fix(1 - p2, 2)})}{@{n2}} \approx @{fix(B, 6)}$$
          - title: Build the margin of error
            text: |
              Add the variances, take the root, and multiply by the critical value.
              $$1.96\sqrt{@{fix(A + B, 6)}} \approx @{fix(m, 3)}$$
          - title: Look for zero
            text: |
              The interval runs from $@{fix(d - m, 3)}$ to $@{fix(d + m, 3)}$. @{yes == 1 ? "All of it is positive, so there is convincing evidence that texts work better." : "It contains 0, so equal on-time rates remain plausible."}
        takeaway: A difference is convincing when it is larger than its own margin of error.
      - id: samples-reverse-order
        title: When samples reverse the truth
        skill: 1
        kind: chain
        variants:
          - {p1: 0.5, n1: 100, p2: 0.4, n2: 120}
          - {p1: 0.3, n1: 60, p2: 0.2, n2: 80}
          - {p1: 0.7, n1: 150, p2: 0.6, n2: 200}
        let:
          A: round(p1 * (1 - p1) / n1, 6)
          B: round(p2 * (1 - p2) / n2, 6)
          z: round(0.1 / sqrt(A + B), 2)
          za: round(0.1 / (sqrt(A) + sqrt(B)), 2)
          zb: round(0.1 / sqrt(A), 2)
        prompt: |
          In one large city, @{pct(p1)} of homes have air conditioning. In a second, @{pct(p2)} do. Independent random samples of @{n1} homes from the first city and @{n2} from the second are taken. What is the approximate probability that the second city's sample has the higher proportion?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | @{fix(za, 2)} | @{fix(normalCdf(za), 3)} |
          | @{fix(z, 2)} | @{fix(normalCdf(z), 3)} |
          | @{fix(zb, 2)} | @{fix(normalCdf(zb), 3)} |
        choice:
          show: '@{fix(it, 3)}'
          right: {value: 1 - normalCdf(z)}
          wrong:
            - value: 1 - normalCdf(za)
              why: That adds the two standard deviations in place of the variances, which overstates the spread.
            - value: 1 - normalCdf(zb)
              why: That lets only the first sample vary, as if the second always gave exactly @{p2}.
            - value: normalCdf(z)
              why: That is the probability that the first city's sample is the higher one.
        verify: near(answer, integrate(f(u) = exp(-u^2 / 2) / sqrt(2 * pi) * normalCdf(p2 + u * sqrt(p2 * (1 - p2) / n2), p1, sqrt(p1 * (1 - p1) / n1)), -8, 8), 0.02)
        steps:
          - title: Write the event as a difference
            text: |
              The second sample is higher when $\hat{p}_1 - \hat{p}_2 < 0$. That difference has mean $@{p1} - @{p2} = 0.1$, and it is roughly normal because all four expected counts exceed 10.
          - title: Find its standard deviation
            text: |
              The variances are $@{p1}(@{fix(1 - p1, 1)})/@{n1} = @{A}$ and $@{p2}(@{fix(1 - p2, 1)})/@{n2} = @{B}$.
              $$\sqrt{@{A} + @{B}} \approx @{fix(sqrt(A + B), 4)}$$
          - title: Find the area below zero
            text: |
              Zero lies below the mean difference.
              $$z = \frac{0 - 0.1}{@{fix(sqrt(A + B), 4)}} \approx -@{fix(z, 2)}$$
              By symmetry, the tail is $1 - @{fix(normalCdf(z), 3)} = @{fix(1 - normalCdf(z), 3)}$.
        takeaway: To find the chance that one sample beats another, find the chance that their difference crosses zero.
  - id: choosing-and-running-tests
    title: Tests That Compare Groups
    cards:
      - title: Pool when the null says equal
        text: |
          The null $H_0\colon p_1 = p_2$ says that both groups share one proportion. Estimate it by **pooling**: $\hat{p}_c$ is the total successes over the total sample size.
          $$z = \frac{\hat{p}_1 - \hat{p}_2}{\sqrt{\hat{p}_c(1 - \hat{p}_c)\left(\frac{1}{n_1} + \frac{1}{n_2}\right)}}$$
          For 30 of 50 against 20 of 50, $\hat{p}_c = 0.5$ and the denominator is 0.1, so $z = 2$. The p-value is 0.023 for the alternative $p_1 > p_2$, and twice that for $p_1 \ne p_2$. A significant difference shows cause only if treatments were randomly assigned.
      - title: The design names the chi-square test
        text: |
          A test of **homogeneity** uses separate samples or treatment groups and one categorical variable. Its null says that the variable has the same distribution in every population.

          A test of **independence** uses one sample, classified by two categorical variables. Its null says that they are not associated in the population.

          Asking 50 students from each grade for a favorite sport calls for homogeneity. Asking 200 students from the whole school for both grade and sport calls for independence.
      - title: Where the two tests meet
        text: |
          A chi-square alternative says only that some difference or association exists. It does not say that every group differs from every other, or in which direction.

          For two groups with two outcomes, the chi-square test is the same as the **two-sided** two-proportion z test. The statistics are related by $\chi^2 = z^2$, and the p-values are equal. So $z = 2$ and $z = -2$ both give $\chi^2 = 4$, with a p-value of 0.046. A one-sided question needs the z test.
    problems:
      - id: pooled-proportion
        title: One estimate from two samples
        skill: 3
        variants:
          - {p1: 0.30, n1: 120, p2: 0.45, n2: 280}
          - {p1: 0.64, n1: 350, p2: 0.52, n2: 150}
          - {p1: 0.15, n1: 60, p2: 0.25, n2: 140}
        let:
          a: round(p1 * n1)
          b: round(p2 * n2)
        prompt: |
          In independent random samples, @{pct(p1)} of @{n1} rural drivers and @{pct(p2)} of @{n2} urban drivers use a navigation app daily. What pooled proportion should be used to test whether the two population proportions are equal? Give a decimal.
        number:
          answer: (a + b) / (n1 + n2)
          decimals: 3
          slips:
            - value: (p1 + p2) / 2
              why: That averages the two rates equally, but the sample of @{max(n1, n2)} carries more information.
            - value: abs(p1 - p2)
              why: That is the gap being tested. The pooled value estimates the rate that the groups would share.
        verify: near(answer, argmax(f(q) = n1 * (p1 * log(q) + (1 - p1) * log(1 - q)) + n2 * (p2 * log(q) + (1 - p2) * log(1 - q)), 0.01, 0.99), 0.001)
        steps:
          - title: Recall what the null hypothesis assumes
            text: |
              If rural and urban drivers share one rate, all @{n1 + n2} drivers can be treated as one sample for estimating it.
          - title: Recover the counts
            text: |
              There are $@{p1}(@{n1}) = @{a}$ rural users and $@{p2}(@{n2}) = @{b}$ urban users.
          - title: Divide total users by total drivers
            text: |
              The result lies nearer to the rate of the larger sample.
              $$\hat{p}_c = \frac{@{a} + @{b}}{@{n1 + n2}} = @{fix((a + b) / (n1 + n2), 3)}$$
        takeaway: Pool by adding counts, not by averaging percents.
      - id: match-the-test
        title: A test for each survey
        skill: 4
        prompt: |
          All of these studies use random samples. Match each to the test that suits it.
        match:
          - left: 'One sample: do most adults vote?'
            right: One-proportion z test
            why: A single proportion is compared with the fixed value 0.5.
          - left: 'Two states sampled: is turnout higher in the first?'
            right: Two-proportion z test
            why: Two proportions are compared in a stated direction, which chi-square cannot do.
          - left: 'Three states sampled: do voting methods differ?'
            right: Chi-square test of homogeneity
            why: One variable's distribution is compared across separately sampled populations.
          - left: 'One sample: is party related to voting method?'
            right: Chi-square test of independence
            why: Each person in a single sample is classified in two ways.
        steps:
          - title: Count the samples in each study
            text: |
              Two studies draw a single sample. The others draw a separate sample in each state.
          - title: Count the variables in the single samples
            text: |
              Voting or not is one variable, tested against 0.5. Party and method are two variables, tested for independence.
          - title: Look at what the separate samples compare
            text: |
              "Higher" is a one-sided question about two proportions. Several methods in three states need a test of homogeneity.
        takeaway: The numbers of samples, variables and categories decide which test for categorical data applies.
      - id: which-chi-square
        title: The test and its null hypothesis
        skill: 4
        kind: chain
        variants:
          - {how: 'selects 150 employees at random from each of its three large sites and asks each', key: h0, drawn: 'Three separate samples were drawn, with sizes fixed in advance, and one variable was recorded.'}
          - {how: 'selects 450 employees at random from its whole workforce, notes which of its three sites each works at, and asks each', key: i0, drawn: 'One sample was drawn, and each person was classified by two variables. The site totals were left to chance.'}
          - {how: 'uses its three large sites as strata, selects 200, 150 and 100 employees at random from them, and asks each', key: h0, drawn: 'Each site was sampled separately, with its size fixed in advance, and one variable was recorded.'}
        prompt: |
          A company @{how} which of four work schedules he or she prefers. The counts go into a two-way table. Which gives the chi-square test that fits this design, with its null hypothesis?
        choice:
          pick: key
          options:
            - id: h0
              text: 'Homogeneity: preferences have the same distribution at all sites'
              why: Homogeneity is for separate samples from each site. Here one sample was sorted by site afterward.
            - id: h1
              text: 'Homogeneity: the four schedules are equally popular at each site'
              why: Homogeneity compares sites with one another. It does not claim that each schedule gets 25%.
            - id: i0
              text: 'Independence: site and preference are not associated'
              why: Independence is for one sample classified in two ways. Here each site was sampled separately.
            - id: i1
              text: 'Independence: site and preference are associated'
              why: An association is what an alternative hypothesis claims. The null says that there is none.
        steps:
          - title: Look at how the data were collected
            text: |
              @{drawn}
          - title: Name the test from the design
            text: |
              @{key == "h0" ? "Comparing one variable across several populations is a test of homogeneity." : "Relating two variables within one population is a test of independence."} The table of counts alone would not reveal this.
          - title: State the claim of no effect
            text: |
              @{key == "h0" ? "The null says that the sites share one distribution of preferences." : "The null says that knowing a site tells nothing about the preference."} One schedule may still be the favorite everywhere.
        takeaway: Separate samples call for homogeneity, and one sample classified twice calls for independence.
      - id: pooled-z
        title: A test statistic for two nest sites
        skill: 3
        kind: chain
        variants:
          - {k1: 51, n1: 60, k2: 91, n2: 140}
          - {k1: 40, n1: 50, k2: 96, n2: 150}
          - {k1: 68, n1: 80, k2: 112, n2: 170}
        let:
          p1: k1 / n1
          p2: k2 / n2
          c: (k1 + k2) / (n1 + n2)
          V: round(c * (1 - c), 4)
          se: sqrt(V * (1 / n1 + 1 / n2))
        prompt: |
          Biologists take independent random samples from thousands of tern nests. Chicks hatched in @{k1} of @{n1} island nests and in @{k2} of @{n2} mainland nests. What is the statistic for the usual z test of the null hypothesis that the two hatching rates are equal? Take island minus mainland.
        choice:
          show: '$z = @{fix(it, 2)}$'
          right: {value: (p1 - p2) / se}
          wrong:
            - value: (p1 - p2) / sqrt(p1 * (1 - p1) / n1 + p2 * (1 - p2) / n2)
              why: That uses the unpooled standard error of an interval. The null says that the rates are equal, so the test pools them.
            - value: (p1 - p2) / sqrt(V / (n1 + n2))
              why: That uses $1/(n_1 + n_2)$ in place of $1/n_1 + 1/n_2$.
            - value: (p1 - p2) / (sqrt(V / n1) + sqrt(V / n2))
              why: That takes each root before adding. The two variances go under a single root.
        verify: near(answer^2, (n1 + n2) * (k1 * (n2 - k2) - k2 * (n1 - k1))^2 / (n1 * n2 * (k1 + k2) * (n1 + n2 - k1 - k2)))
        steps:
          - title: Estimate the rate that the null says they share
            text: |
              Combine the nests from both places.
              $$\hat{p}_c = \frac{@{k1} + @{k2}}{@{n1} + @{n2}} = @{c}$$
          - title: Find the standard error under the null
            text: |
              Both groups use $@{c}(@{fix(1 - c, 2)}) = @{V}$, but each keeps its own size.
              $$\sqrt{\frac{@{V}}{@{n1}} + \frac{@{V}}{@{n2}}} \approx @{fix(se, 4)}$$
          - title: Standardize the observed gap
            text: |
              The sample rates are $@{k1}/@{n1} = @{fix(p1, 2)}$ and $@{k2}/@{n2} \approx @{fix(p2, 4)}$.
              $$z = \frac{@{fix(p1, 2)} - @{fix(p2, 4)}}{@{fix(se, 4)}} \approx @{fix((p1 - p2) / se, 2)}$$
        takeaway: A test of equal proportions keeps the separate rates on top and uses the pooled rate underneath.
      - id: ginger-trial
        title: Concluding from a seasickness trial
        skill: 3
        kind: chain
        variants:
          - {k1: 24, k2: 36, n: 100, a: 0.05}
          - {k1: 52, k2: 68, n: 150, a: 0.01}
          - {k1: 25, k2: 35, n: 120, a: 0.10}
        let:
          c: (k1 + k2) / (2 * n)
          se: sqrt(c * (1 - c) * 2 / n)
          z: round((k1 - k2) / n / se, 2)
          zw: round(z * sqrt(2), 2)
          zs: round(z / sqrt(2), 2)
          P: round(normalCdf(z), 3)
          yes: 'P <= a ? 1 : 0'
        prompt: |
          To test whether a wristband reduces seasickness, researchers randomly assign @{2 * n} volunteers, half to the real band and half to a fake one. On a voyage, @{k1} with the real band and @{k2} with the fake get sick. What is the p-value, and is there convincing evidence at $\alpha = @{a}$ that the band helps?

          | $z$ | $P(Z < z)$ |
          |---|---|
          | $@{fix(zw, 2)}$ | @{fix(normalCdf(zw), 3)} |
          | $@{fix(z, 2)}$ | @{fix(P, 3)} |
          | $@{fix(zs, 2)}$ | @{fix(normalCdf(zs), 3)} |
        choice:
          show: '@{fix(it[1], 3)}, so the evidence is @{it[2] == 1 ? "convincing" : "not convincing"}'
          right: {value: '[P, yes]'}
          wrong:
            - value: '[2 * P, 0]'
              why: That doubles the tail, but the question is one-sided. It asks whether the band reduces sickness.
            - value: '[normalCdf(zw), 1]'
              why: That puts only one group's $1/n$ in the standard error, but both groups vary by chance.
            - value: '[normalCdf(zs), 0]'
              why: That adds the two groups' standard errors in place of their variances, which makes $z$ too close to 0.
        verify: tail = normalCdf(k1, (k1 + k2) / 2, sqrt((k1 + k2) * (2 * n - k1 - k2) / (8 * n))); abs(answer[1] - tail) < 0.0015 and (answer[2] == 1) == (tail <= a)
        steps:
          - title: Set the direction of the test
            text: |
              The null says that the sickness rates are equal. The alternative says that real minus fake is negative, so the p-value is a lower tail.
          - title: Pool the groups for the standard error
            text: |
              In all, $@{k1 + k2}/@{2 * n} = @{c}$ got sick. With equal groups, $1/n_1 + 1/n_2$ is $2/@{n}$.
              $$\sqrt{@{c}(@{fix(1 - c, 2)}) \cdot \frac{2}{@{n}}} \approx @{fix(se, 4)}$$
          - title: Standardize the difference
            text: |
              The rates differ by $(@{k1} - @{k2})/@{n} \approx @{fix((k1 - k2) / n, 4)}$.
              $$z = \frac{@{fix((k1 - k2) / n, 4)}}{@{fix(se, 4)}} \approx @{fix(z, 2)}$$
          - title: Compare the tail with the level
            text: |
              The p-value of @{fix(P, 3)} is @{yes == 1 ? "below" : "above"} @{a}. @{yes == 1 ? "There is convincing evidence that the band reduces seasickness in people like these." : "At this strict level the evidence is not convincing, though the band may still help."}
        takeaway: Let the research question choose the tail, and judge the p-value against the level that was stated.
      - id: z-from-chi-square
        title: A directional question from a chi-square result
        skill: 3
        kind: chain
        variants:
          - {k1: 109, k2: 91, n: 200}
          - {k1: 104, k2: 136, n: 300}
          - {k1: 113, k2: 87, n: 250}
        let:
          c: (k1 + k2) / (2 * n)
          z: (k1 - k2) / n / sqrt(c * (1 - c) * 2 / n)
          T: round(1 - normalCdf(abs(z)), 3)
        prompt: |
          A charity randomly assigns @{n} donors to a new letter and @{n} to the old one. Gifts come from @{k1} with the new letter and @{k2} with the old. A chi-square test of homogeneity gives $\chi^2 = @{fix(z^2, 2)}$ and a p-value of about @{fix(2 * T, 3)}. What would a two-proportion z test (new minus old) give for the alternative that the new letter has the @{z > 0 ? "higher" : "lower"} response rate?
        choice:
          show: '$z = @{fix(it[1], 2)}$, p-value @{fix(it[2], 3)}'
          right: {value: '[z, T]'}
          wrong:
            - value: '[z, 2 * T]'
              why: The two tests share a p-value only when the z test is two-sided.
            - value: '[z, 4 * T]'
              why: That doubles the p-value. The one chi-square tail already covers differences in both directions.
            - value: '[z * abs(z), T]'
              why: That uses the chi-square statistic as the size of $z$. It is the square of $z$.
        verify: zz = (k1 - (k1 + k2) / 2) / sqrt((k1 + k2) * (2 * n - k1 - k2) / (8 * n)); near(answer[1], zz) and abs(answer[2] - normalCdf(-abs(zz))) < 0.0006
        steps:
          - title: Link the two statistics
            text: |
              With two groups and two outcomes, $\chi^2 = z^2$, so the size of $z$ is
              $$\sqrt{@{fix(z^2, 2)}} \approx @{fix(abs(z), 2)}$$
          - title: Restore the sign from the data
            text: |
              The groups are the same size and the new letter drew @{z > 0 ? "more" : "fewer"} gifts, so $z \approx @{fix(z, 2)}$. That is the direction of the alternative.
          - title: Keep one of the two tails
            text: |
              Squaring folds both tails of $z$ into the upper tail of $\chi^2$. The one-sided test keeps half of that area.
              $$\frac{@{fix(2 * T, 3)}}{2} = @{fix(T, 3)}$$
        takeaway: A chi-square test on a two-by-two table is the two-sided z test with its statistic squared.
  - id: chi-square-calculations
    title: Working a Chi-Square Test
    cards:
      - title: Counts that the null expects
        text: |
          If the null is true, every row divides among the columns just as the whole table does. So a cell's **expected count** is
          $$E = \frac{\text{row total} \times \text{column total}}{\text{table total}}$$
          With a row total of 40, a column total of 30 and 100 people in all, $E = 12$. Expected counts are averages, so do not round them to whole numbers.

          The test needs random samples or random assignment, samples within 10% of their populations, and **expected** counts that are all at least 5.
      - title: Add up the mismatches
        text: |
          Each cell contributes its squared gap between the observed count $O$ and the expected count $E$, relative to $E$.
          $$\chi^2 = \sum \frac{(O - E)^2}{E}$$
          A cell with 18 observed and 12 expected contributes
          $$\frac{(18 - 12)^2}{12} = 3$$
          Use counts, never percents, and include every cell but no totals. The largest contributions show where the data depart most from the null.
      - title: From the statistic to a conclusion
        text: |
          A table with $r$ rows and $c$ columns of categories has $(r - 1)(c - 1)$ **degrees of freedom** (df), whatever the sample size. The p-value is the area to the right of the statistic, and it is never doubled.

          A table with 2 rows and 4 columns has 3 df, for which the 0.05 critical value is 7.81. A statistic of 9.2 exceeds this, so the p-value is below 0.05, and there is convincing evidence of an association or difference.
    problems:
      - id: expected-count
        title: An expected count in a table
        skill: 5
        variants:
          - {a: [34, 26, 30], b: [21, 44, 45]}
          - {a: [48, 32, 40], b: [27, 53, 50]}
          - {a: [25, 20, 15], b: [30, 42, 28]}
        let:
          R: sum(a)
          C: a[2] + b[2]
          N: sum(a) + sum(b)
        prompt: |
          A random sample of a national park's visitors is classified by where they live and where they slept.

          | | Tent | Cabin | Hotel |
          |---|---|---|---|
          | In state | @{a[1]} | @{a[2]} | @{a[3]} |
          | Elsewhere | @{b[1]} | @{b[2]} | @{b[3]} |

          For a test of independence, what is the expected count of in-state visitors who slept in a cabin?
        number:
          answer: R * C / N
          decimals: 2
          slips:
            - value: C / 2
              why: That splits the cabin users equally, but the two rows are not the same size.
            - value: R / 3
              why: That makes the three lodgings equally popular, which independence does not claim.
        verify: near(answer / sum(a), (a[2] + b[2] - answer) / sum(b))
        steps:
          - title: Add up the margins
            text: |
              The in-state row totals @{R}, the cabin column totals @{C}, and the whole table totals @{N}.
          - title: Say what independence predicts
            text: |
              Overall, @{C} of @{N} visitors chose a cabin. If home makes no difference, the same share of the @{R} in-state visitors should.
          - title: Apply that share to the row
            text: |
              The result is a long-run average, so it need not be whole.
              $$\frac{@{C}}{@{N}} \times @{R} = @{fix(R * C / N, 2)}$$
        takeaway: An expected count applies the column's overall share to the row's total.
      - id: rank-contributions
        title: Which cells matter most
        skill: 6
        prompt: |
          These are four cells from a large two-way table. Order them by their contribution to the chi-square statistic, smallest first.
        order:
          - text: Observed 212, expected 200
            why: A gap of 12 is slight next to 200, so it contributes only 0.72.
          - text: Observed 40, expected 50
            why: A shortfall counts just as an excess does, and this one contributes 2.
          - text: Observed 90, expected 75
            why: It has the largest gap, but dividing by 75 leaves 3.
          - text: Observed 2, expected 8
            why: Its gap is the smallest, but it is huge next to 8 and contributes 4.5.
        steps:
          - title: Square each gap
            text: |
              The cells that expect 200, 50, 75 and 8 are off by 12, −10, 15 and −6. Their squares are 144, 100, 225 and 36.
          - title: Divide by the expected counts
            text: |
              Large counts wander more by chance, so each gap is judged against its own expected count.
              $$\begin{aligned} 144/200 &= 0.72 \\ 100/50 &= 2 \\ 225/75 &= 3 \\ 36/8 &= 4.5 \end{aligned}$$
          - title: Compare the results
            text: |
              Finding 2 where 8 were expected is the greatest surprise, although it is the smallest gap.
        takeaway: A cell's contribution depends on its gap relative to its expected count.
      - id: small-cell
        title: A table with a small count
        skill: 5
        kind: chain
        variants:
          - {a: [45, 32, 3], b: [55, 48, 17], key: fine}
          - {a: [20, 14, 6], b: [90, 61, 9], key: small}
          - {a: [30, 16, 4], b: [80, 58, 12], key: small}
        let:
          R: sum(a)
          C: a[3] + b[3]
          N: sum(a) + sum(b)
        prompt: |
          A hospital group classifies a random sample of @{N} of its nurses by shift and job satisfaction.

          | | High | Medium | Low |
          |---|---|---|---|
          | Night | @{a[1]} | @{a[2]} | @{a[3]} |
          | Day | @{b[1]} | @{b[2]} | @{b[3]} |

          Are the counts large enough for a chi-square test of independence, and why?
        choice:
          pick: key
          options:
            - id: fine
              text: Yes, because every expected count is at least 5
              why: The night nurses with low satisfaction have an expected count of only @{R * C / N}.
            - id: small
              text: No, because an expected count is below 5
              why: The count of @{a[3]} is observed, not expected. The smallest expected count is @{R * C / N}.
            - id: seen
              text: '@{a[3] < 5 ? "No, because an observed count is below 5" : "Yes, because every observed count is at least 5"}'
              why: The condition is about the counts that the null predicts. The observed counts do not decide it.
            - id: total
              text: Yes, because the sample size is at least 30
              why: That guideline is for means. A large table total can still leave one cell with too few expected.
        verify: 'least = min(map(1:3, f(j) = min(sum(a), sum(b)) * (a[j] + b[j]) / (sum(a) + sum(b)))); answer == (least >= 5 ? "fine" : "small")'
        steps:
          - title: Find the cell most at risk
            text: |
              The smallest expected count lies in the smallest row and the smallest column. Those are Night, with @{R}, and Low, with @{C}.
          - title: Work out its expected count
            text: |
              It comes from the totals, and it need not match the observed @{a[3]}.
              $$\frac{@{R} \times @{C}}{@{N}} = @{R * C / N}$$
          - title: Compare it with 5
            text: |
              @{key == "fine" ? "Even the smallest expected count is above 5, so all six are, and the condition holds." : "One expected count under 5 is enough to fail the condition, so the chi-square curve may give a poor p-value."}
        takeaway: Check the expected count where the smallest row meets the smallest column.
      - id: bracket-the-p-value
        title: Bracketing a chi-square p-value
        skill: 6
        kind: chain
        variants:
          - {r: 3, c: 4, X: 13.9, key: mid}
          - {r: 3, c: 3, X: 14.2, key: low}
          - {r: 4, c: 4, X: 15.5, key: high}
        let:
          df: (r - 1) * (c - 1)
        prompt: |
          A random sample of 600 shoppers is classified into @{r} age groups and by @{c} ways of paying. A test of independence, with its conditions met, gives $\chi^2 = @{X}$. The table lists critical values for three right-tail areas.

          | df | 0.10 | 0.05 | 0.01 |
          |---|---|---|---|
          | 4 | 7.78 | 9.49 | 13.28 |
          | 6 | 10.64 | 12.59 | 16.81 |
          | 9 | 14.68 | 16.92 | 21.67 |
          | 12 | 18.55 | 21.03 | 26.22 |
          | 16 | 23.54 | 26.30 | 32.00 |

          At which of these levels is there convincing evidence of an association?
        choice:
          pick: key
          shuffle: false
          options:
            - id: none
              text: At none of the three levels
              why: That uses the number of cells, @{r * c}, as the degrees of freedom. There are only @{df}.
            - id: high
              text: At 0.10 only
              why: That stops too soon. With @{df} df, the statistic also exceeds the 0.05 critical value.
            - id: mid
              text: At 0.10 and 0.05 only
              why: That reads the row for 6 df, but this table of shoppers has @{df}.
            - id: low
              text: At 0.10, 0.05 and 0.01
              why: That reads the row for 4 df. With @{df} df, the statistic falls short of the 0.01 critical value.
        verify: 'k = (r * c - r - c + 1) / 2; P = integrate(f(u) = u^(k - 1) * exp(-u / 2) / (2^k * gamma(k)), X, 200); answer == (P < 0.01 ? "low" : P < 0.05 ? "mid" : P < 0.1 ? "high" : "none")'
        steps:
          - title: Find the degrees of freedom
            text: |
              They depend on the numbers of categories, not on the 600 shoppers.
              $$(@{r} - 1)(@{c} - 1) = @{df}$$
          - title: Place the statistic in that row
            text: |
              The value @{X} is @{key == "mid" ? "between 12.59 and 16.81, so the p-value is between 0.01 and 0.05" : key == "low" ? "beyond 13.28, so the p-value is below 0.01" : "between 14.68 and 16.92, so the p-value is between 0.05 and 0.10"}.
          - title: Compare with each level
            text: |
              The null of no association is rejected at any level above the p-value. Here that means @{key == "mid" ? "0.10 and 0.05, but not 0.01" : key == "low" ? "all three levels" : "0.10 alone"}.
        takeaway: The same chi-square statistic is weaker evidence in a table with more degrees of freedom.
      - id: scaled-table
        title: The same percents in a larger study
        skill: 6
        kind: chain
        variants:
          - {n: 150, X: 2.6, k: 4}
          - {n: 120, X: 3.1, k: 3}
          - {n: 200, X: 3.8, k: 2}
        prompt: |
          A random sample of @{n} gardeners is classified by region (2 categories) and main crop (3 categories), giving $\chi^2 = @{X}$. A second study samples @{n * k} gardeners and happens to find exactly the same percent in every cell. What are the statistic and degrees of freedom (df) for the second study?
        choice:
          show: '$\chi^2 = @{fix(it[1], 1)}$, with @{it[2]} df'
          right: {value: '[k * X, 2]'}
          wrong:
            - value: '[X, 2]'
              why: The percents are unchanged, but the statistic is built from counts, and the same pattern in more data is stronger evidence.
            - value: '[k^2 * X, 2]'
              why: The squared gaps grow by a factor of @{k^2}, but each is divided by an expected count @{k} times as large.
            - value: '[k * X, 2 * k]'
              why: The degrees of freedom come from the numbers of rows and columns, which have not changed.
        verify: chi(O, E) = sum((O - E) .^ 2 ./ E); O = [30, 20, 25, 20, 30, 25]; E = [25, 25, 25, 25, 25, 25]; near(answer[1] / X, chi(k * O, k * E) / chi(O, E)) and answer[2] == 2
        steps:
          - title: See what happens to the counts
            text: |
              Every observed count and every total is @{k} times as large. So every expected count is @{k} times as large too.
          - title: Follow one cell's contribution
            text: |
              The factor is squared on top but appears only once below.
              $$\frac{(@{k}O - @{k}E)^2}{@{k}E} = @{k} \cdot \frac{(O - E)^2}{E}$$
              So the sum becomes $@{k}(@{X}) = @{fix(k * X, 1)}$.
          - title: Check the shape of the table
            text: |
              It still has $(2 - 1)(3 - 1) = 2$ df. The 0.05 critical value stays at 5.99, so only the larger study is significant at that level.
        takeaway: With the percents held fixed, a chi-square statistic grows in proportion to the sample size.
      - id: three-coatings
        title: A chi-square test from start to finish
        skill: 6
        kind: chain
        variants:
          - {n: 50, k: [13, 20, 27]}
          - {n: 60, k: [10, 14, 21]}
          - {n: 80, k: [30, 42, 48]}
        let:
          E: sum(k) / 3
          F: n - E
          q: (k - E) .^ 2
          S: sum(q)
          X: S / E + S / F
          yes: 'X > 5.99 ? 1 : 0'
        prompt: |
          An engineer randomly assigns @{n} steel panels to each of three coatings and sprays them with salt water. The numbers that rust are @{k[1]}, @{k[2]} and @{k[3]}. The 0.05 critical values of $\chi^2$ are 3.84 for 1 df, 5.99 for 2 df and 11.07 for 5 df. What are the statistic and decision for a test, at $\alpha = 0.05$, of the null hypothesis that the three rust rates are equal?
        choice:
          show: '$\chi^2 = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[X, yes]'}
          wrong:
            - value: '[X, 1 - yes]'
              why: 'That uses the critical value for @{yes == 1 ? 5 : 1} df. A table with 2 rows and 3 columns has 2 df.'
            - value: '[S / E, 0]'
              why: That adds only the three rusted cells. The panels that did not rust make three more.
            - value: '[S / E, 1]'
              why: That leaves out the three cells for panels that did not rust, and it uses the critical value for 1 df.
        verify: c = sum(k) / (3 * n); W = n * sum((k / n - c) .^ 2) / (c * (1 - c)); near(answer[1], W) and (answer[2] == 1) == (exp(-W / 2) < 0.05)
        steps:
          - title: Write out the full table
            text: |
              Each panel either rusts or does not, so there are six cells.

              | Coating | Rust | No rust |
              |---|---|---|
              | 1 | @{k[1]} | @{n - k[1]} |
              | 2 | @{k[2]} | @{n - k[2]} |
              | 3 | @{k[3]} | @{n - k[3]} |
          - title: Find the expected counts
            text: |
              The groups are equal, so under the null each expects $@{sum(k)}/3 = @{E}$ panels with rust and @{F} without.
          - title: Add all six contributions
            text: |
              In either column, the squared gaps add to $@{q[1]} + @{q[2]} + @{q[3]} = @{S}$.
              $$\chi^2 = \frac{@{S}}{@{E}} + \frac{@{S}}{@{F}} \approx @{fix(X, 2)}$$
          - title: Compare with the right critical value
            text: |
              There are $(3 - 1)(2 - 1) = 2$ df. @{yes == 1 ? "The statistic exceeds 5.99, so there is convincing evidence that the rust rates are not all equal." : "The statistic is under 5.99, so the evidence that the rust rates differ is not convincing."}
        takeaway: A chi-square statistic sums over failures as well as successes.
