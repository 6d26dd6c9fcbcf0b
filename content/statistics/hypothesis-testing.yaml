skills:
  - Turn a claim into null and alternative hypotheses
  - Reach a conclusion from a p-value and a significance level
  - Test one proportion with a z statistic
  - Test one mean with a t statistic
  - Recognize Type I and Type II errors in context
  - Predict how sample size and effect size change power
lessons:
  - id: hypotheses-and-p-values
    title: Hypotheses and P-Values
    cards:
      - title: Two rival statements
        text: |
          The **alternative hypothesis** $H_a$ is what you need evidence to show. The **null hypothesis** $H_0$ is what stands until then, written as an equality at the boundary. Both concern a population's mean $\mu$ or proportion $p$, never a sample's $\bar{x}$ or $\hat{p}$.

          To show that a tire lasts over 50,000 miles on average, test $H_0\colon \mu = 50{,}000$ against $H_a\colon \mu > 50{,}000$. That alternative is **one-sided**. A question about any change takes a **two-sided** one, with $\ne$. Choose before seeing the data.
      - title: How surprising are the data?
        text: |
          The **p-value** is the probability, if $H_0$ is true, of a result that favors $H_a$ at least as strongly as yours.

          A player claims to make 60% of her shots. You suspect less, and she makes 1 of 5. If she is right, no baskets has probability $0.4^5$. One basket could be any of the 5 shots, so it has probability $5(0.6)(0.4)^4$. The p-value is
          $$0.0102 + 0.0768 = 0.087$$
          For z and t tests, a two-sided p-value is twice the tail beyond the observed statistic.
      - title: Deciding
        text: |
          Set a **significance level** $\alpha$ in advance. If the p-value is at most $\alpha$, **reject** $H_0$. The result is called **significant**, and it is convincing evidence for $H_a$.

          Otherwise, **fail to reject** $H_0$. With a p-value of 0.087 and $\alpha = 0.05$, we lack convincing evidence that the player makes under 60%. That does not show that she makes 60%, and 0.087 is not the probability that she does. Five shots simply say very little.
    problems:
      - id: match-the-alternative
        title: An alternative for each question
        skill: 1
        prompt: |
          A pharmacy will study a random sample of its orders. Let $\mu$ be the true mean wait in hours, and $p$ the true proportion of orders that are refills. Match each question to its alternative hypothesis.
        match:
          - left: Are most orders refills?
            right: $p > 0.5$
            why: Being a refill is a yes-or-no trait, and "most" means more than half.
          - left: Is the average wait under half an hour?
            right: $\mu < 0.5$
            why: A wait is an amount, and only a short mean would answer yes.
          - left: Has the average wait moved from half an hour?
            right: $\mu \ne 0.5$
            why: A move in either direction would answer yes.
          - left: Are refills and other orders unequally common?
            right: $p \ne 0.5$
            why: Equally common would mean a proportion of one half, and no direction is named.
        steps:
          - title: Decide which parameter each question is about
            text: |
              Questions about the average wait concern the mean $\mu$. Questions about how common refills are concern the proportion $p$.
          - title: Look for a direction
            text: |
              "Most" and "under" each point one way, so they give $>$ and $<$. "Moved" and "unequally" allow both ways, so they give $\ne$.
          - title: Find the value that divides yes from no
            text: |
              Half an hour is $\mu = 0.5$. Both "most" and "equally common" turn on half of the orders, $p = 0.5$. These equalities are the null hypotheses.
        takeaway: The kind of variable picks the parameter, and the wording of the question picks the inequality.
      - id: state-the-conclusion
        title: Putting a test result into words
        skill: 2
        variants:
          - {P: 0.03, a: 0.05, key: shown}
          - {P: 0.03, a: 0.01, key: unsure}
          - {P: 0.42, a: 0.05, key: unsure}
        prompt: |
          A help desk tests $H_0\colon \mu = 6$ against $H_a\colon \mu < 6$, where $\mu$ is its mean reply time in hours. It chose $\alpha = @{a}$ in advance, and a random sample gives a p-value of @{P}. Which conclusion is right?
        choice:
          pick: key
          options:
            - id: shown
              text: There is convincing evidence that the mean is under 6 hours
              why: That needs a p-value of at most @{a}, the level that was chosen, and @{P} is larger.
            - id: unsure
              text: There is too little evidence that the mean is under 6 hours
              why: That reads the comparison backward. A p-value below $\alpha$ means that the data would be surprising under the null.
            - id: equal
              text: There is convincing evidence that the mean is exactly 6 hours
              why: A test assumes the null in order to look for evidence against it. No p-value can establish an exact mean.
            - id: chance
              text: There is a @{pct(P)} chance that the mean is exactly 6 hours
              why: The @{pct(P)} is the chance of data like these if the mean is 6 hours, not the chance that the mean is 6 hours.
        verify: '(answer == "shown" and P <= a) or (answer == "unsure" and P > a)'
        steps:
          - title: Say what the p-value measures
            text: |
              If the mean really were 6 hours, @{pct(P)} of samples would point at least this strongly toward a shorter time.
          - title: Hold it against the chosen level
            text: |
              The p-value of @{P} is @{P <= a ? "below" : "above"} @{a}, so the desk @{P <= a ? "rejects" : "fails to reject"} the null hypothesis.
          - title: Word the result in terms of the alternative
            text: |
              @{P <= a ? "The data are convincing evidence that the mean reply time is under 6 hours." : "By this standard, the data do not establish a mean under 6 hours. They do not establish a mean of exactly 6 hours either."}
        takeaway: A conclusion says whether there is enough evidence for the alternative, and it never confirms the null.
      - id: burden-of-proof
        title: Hypotheses for reopening a well
        skill: 1
        kind: chain
        prompt: |
          A well was closed because of arsenic. By law it stays closed unless testing gives convincing evidence that its mean arsenic level is below 10 parts per billion. An inspector will analyze 12 water samples. Which hypotheses fit the law?
        choice:
          right: $H_0\colon \mu = 10$ and $H_a\colon \mu < 10$
          wrong:
            - text: $H_0\colon \mu = 10$ and $H_a\colon \mu > 10$
              why: That looks for evidence of danger. A small or noisy study could fail to find it without showing that the water is safe.
            - text: $H_0\colon \bar{x} = 10$ and $H_a\colon \bar{x} < 10$
              why: The mean of the 12 samples will be known exactly. Hypotheses concern the well's unknown true mean.
            - text: $H_0\colon \mu < 10$ and $H_a\colon \mu = 10$
              why: That assumes safety from the start. The claim that needs evidence belongs in the alternative.
        steps:
          - title: Name the unknown quantity
            text: |
              The law is about the well's true mean level, $\mu$. The 12 samples are only evidence about it.
          - title: Ask which claim must earn its acceptance
            text: |
              The well reopens only on evidence of a mean below 10. A test can give evidence only for its alternative, so that is $H_a\colon \mu < 10$.
          - title: Check what happens when the data are unclear
            text: |
              The null sits at the boundary, $\mu = 10$. Weak data fail to reject it and the well stays closed, just as the law intends.
        takeaway: Put the claim that carries the burden of proof in the alternative hypothesis.
      - id: one-failure
        title: A test from a single failure
        skill: 2
        kind: chain
        variants:
          - {n: 30, p: 0.10}
          - {n: 40, p: 0.15}
          - {n: 25, p: 0.20}
        let:
          q: round(1 - p, 2)
          A: q^n
          B: n * p * q^(n - 1)
          yes: 'A + B <= 0.05 ? 1 : 0'
        prompt: |
          A 3D printer used to fail on @{pct(p)} of its jobs. After a repair, its owner tests $H_0\colon p = @{p}$ against $H_a\colon p < @{p}$, where $p$ is the failure rate. In @{n} independent jobs, just one fails. What are the exact p-value and the decision at $\alpha = 0.05$?
        choice:
          show: '@{fix(it[1], 4)}, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[A + B, yes]'}
          wrong:
            - value: '[A + B, 1 - yes]'
              why: The p-value is right, but the rule is reversed. The null is rejected when the p-value is at most 0.05.
            - value: '[B, yes]'
              why: That is the chance of exactly one failure. No failures would be even stronger evidence, so that case counts too.
            - value: '[1 / n, 1]'
              why: That is the sample's failure rate, 1 in @{n}. A p-value is a probability worked out from the null hypothesis.
        verify: tail = 1 - sumOf(f(k) = binomialPmf(k, n, p), 2, n); near(answer[1], tail) and (answer[2] == 1) == (tail <= 0.05)
        steps:
          - title: List the results that are at least as extreme
            text: |
              Fewer failures favor the alternative, so the results that count are one failure and none.
          - title: Find their chances if nothing has changed
            text: |
              Under the null, each job succeeds with probability @{q}. A lone failure could be any of the @{n} jobs.
              $$@{q}^@{n} \approx @{fix(A, 5)}$$
              $$@{n}(@{p})(@{q})^@{n - 1} \approx @{fix(B, 5)}$$
          - title: Add them and compare with the level
            text: |
              The two cases cannot both happen, so their chances add.
              $$@{fix(A, 5)} + @{fix(B, 5)} \approx @{fix(A + B, 4)}$$
              @{yes == 1 ? "This is below 0.05, so there is convincing evidence that the failure rate has fallen." : "This is above 0.05. An unimproved printer would do this well fairly often, so the evidence is not convincing."}
        takeaway: A p-value adds the chance of the observed result to the chances of all the more extreme ones.
      - id: what-significance-implies
        title: What follows from a brief report
        skill: 2
        kind: chain
        prompt: |
          A report says only that a sample mean was 53, and that a two-sided t test of $H_0\colon \mu = 50$ was significant at $\alpha = 0.05$. Which statement about the same data **must** be true?
        choice:
          right: A test for $\mu > 50$ is significant at 0.03
          wrong:
            - text: A test for $\mu \ne 50$ is significant at 0.03
              why: The two-sided p-value could be 0.04, which passes at 0.05 but not at 0.03.
            - text: A test for $\mu \ne 50$ is not significant at 0.01
              why: The report gives only an upper bound. The p-value could be as small as 0.001, or smaller.
            - text: A test for $\mu < 50$ is significant at 0.05
              why: The sample mean is above 50, so it gives no support to a lower mean. That p-value is at least 0.975.
        steps:
          - title: Turn the report into a bound
            text: |
              Significant at 0.05 means that the two-sided p-value is at most 0.05. It could be anywhere in that range, so stricter two-sided tests could go either way.
          - title: Split the bound between the tails
            text: |
              The t curve is symmetric, so the single tail beyond the observed statistic is at most $0.05/2 = 0.025$.
          - title: See which alternative that tail belongs to
            text: |
              The mean of 53 is above 50, so it is the upper tail, which is the p-value for $\mu > 50$. A value of at most 0.025 is certainly below 0.03.
        takeaway: A verdict of significance only bounds the p-value, which is why the p-value itself should be reported.
  - id: z-and-t-tests
    title: Testing a Proportion or a Mean
    cards:
      - title: A z test for a proportion
        text: |
          A **test statistic** counts the standard errors from the null value to the estimate. For $H_0\colon p = p_0$, the standard error uses $p_0$, because the test assumes the null.
          $$z = \frac{\hat{p} - p_0}{\sqrt{p_0(1 - p_0)/n}}$$
          The sample must be random, with at least 10 of each outcome expected.

          With $p_0 = 0.2$ and 28 successes in 100 trials, $z = 0.08/0.04 = 2$. The normal area above 2 is 0.023. That is the p-value for $p > 0.2$, and the two-sided p-value is 0.046.
      - title: A t test for a mean
        text: |
          For $H_0\colon \mu = \mu_0$, the standard error comes from the sample's standard deviation, so the statistic follows a t curve with $n - 1$ degrees of freedom (df).
          $$t = \frac{\bar{x} - \mu_0}{s/\sqrt{n}}$$
          The sample must be random, and either large or from a roughly normal population.

          Nine candles that should burn for 40 hours have $\bar{x} = 37$ and $s = 4.5$. The standard error is 1.5 hours, so $t = -3/1.5 = -2$, with 8 df.
      - title: Critical values
        text: |
          A **critical value** is the statistic whose p-value is exactly $\alpha$. Any statistic beyond it, in the direction of the alternative, rejects the null. A one-sided test puts all of $\alpha$ in one tail, and a two-sided test puts half in each.

          With 8 df, a tail of 0.05 starts at 1.860 and a tail of 0.025 at 2.306. At $\alpha = 0.05$, a statistic of −2 rejects in favor of a lower mean, since it is below −1.860. It does not reject in a two-sided test.
    problems:
      - id: trial-conversions
        title: A statistic for a free trial
        skill: 3
        variants:
          - {p: 0.25, n: 300, k: 93}
          - {p: 0.40, n: 150, k: 51}
          - {p: 0.10, n: 400, k: 52}
        let:
          h: k / n
          se: round(sqrt(p * (1 - p) / n), 6)
        prompt: |
          A music service has long seen @{pct(p)} of trial users subscribe. After a redesign, @{k} of a random sample of @{n} trial users subscribe. What is the z statistic, with its sign, for testing $H_0\colon p = @{p}$?
        number:
          answer: (h - p) / se
          decimals: 2
          slips:
            - value: (h - p) / sqrt(h * (1 - h) / n)
              why: That builds the standard error from the sample's @{h}. The test supposes that the true rate is @{p}.
            - value: (p - h) / se
              why: That takes the null value minus the estimate, which reverses the sign.
        verify: near(k - answer * sqrt(n * p * (1 - p)), n * p)
        steps:
          - title: Put the result on the scale of the claim
            text: |
              The hypothesis is about a proportion, so use $\hat{p} = @{k}/@{n} = @{h}$.
          - title: Find how much samples vary under the null
            text: |
              If the redesign changed nothing, sample proportions scatter around @{p} with a standard error of
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} = @{se}$$
          - title: Count the standard errors between them
            text: |
              The sample rate is @{h > p ? "above" : "below"} the old one, so the statistic is @{h > p ? "positive" : "negative"}.
              $$z = \frac{@{h} - @{p}}{@{se}} = @{fix((h - p) / se, 2)}$$
        takeaway: In a test of one proportion, the null value supplies both the center and the standard error.
      - id: left-or-right
        title: Whether ants favor one branch
        skill: 3
        kind: chain
        variants:
          - {n: 400, k: 218}
          - {n: 100, k: 39}
          - {n: 625, k: 330}
        let:
          h: k / n
          se: 0.5 / sqrt(n)
          z: round((h - 0.5) / se, 2)
          A: round(normalCdf(abs(z)), 4)
          P: 2 * (1 - A)
          yes: 'P <= 0.05 ? 1 : 0'
        prompt: |
          A biologist asks whether ants favor either branch of a forked tube. She tests @{n} ants separately in clean tubes, and @{k} go left. Using a z test with no continuity correction, what are the p-value and the decision at $\alpha = 0.05$?

          | $z$ | Area below $z$ |
          |---|---|
          | 1.4 | 0.9192 |
          | 1.8 | 0.9641 |
          | 2.2 | 0.9861 |
        choice:
          show: '@{fix(it[1], 3)}, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[P, yes]'}
          wrong:
            - value: '[P / 2, P / 2 <= 0.05 ? 1 : 0]'
              why: That uses one tail. She asked about either branch, so an equal lean the other way counts too.
            - value: '[A, 0]'
              why: That is the table entry itself. The p-value is the area in the tails, beyond the statistic.
            - value: '[P, 1 - yes]'
              why: That turns the decision around. It is p-values of 0.05 or less that count against the null.
        verify: tail = 2 * normalCdf(min(k, n - k), n / 2, sqrt(n) / 2); abs(answer[1] - tail) < 0.0005 and (answer[2] == 1) == (tail <= 0.05)
        steps:
          - title: State what no preference would mean
            text: |
              Half of all ants would go left, so the null is $p = 0.5$. No side was named in advance, so the alternative is $p \ne 0.5$.
          - title: Standardize the sample proportion
            text: |
              Here $\hat{p} = @{k}/@{n} = @{h}$, and the null gives a standard error of $\sqrt{0.25/@{n}} = @{se}$.
              $$z = \frac{@{h} - 0.5}{@{se}} = @{z}$$
          - title: Take both tails
            text: |
              The curve is symmetric, so each tail has the area above @{abs(z)}.
              $$2(1 - @{A}) \approx @{fix(P, 3)}$$
          - title: Decide
            text: |
              @{yes == 1 ? "The p-value is below 0.05, so reject the null. There is convincing evidence that the ants favor one branch." : "The p-value is above 0.05, so fail to reject the null. Chance could plausibly produce a lean of this size."}
        takeaway: When no direction was named in advance, the p-value includes both tails.
      - id: five-ropes
        title: Testing a rating from five ropes
        skill: 4
        kind: chain
        variants:
          - {v: [44, 46, 47, 49, 49]}
          - {v: [43, 46, 48, 51, 52]}
          - {v: [41, 44, 46, 48, 51]}
        let:
          m: mean(v)
          S: sum((v - m) .^ 2)
          s: sqrt(S / 4)
          t: (m - 50) / (s / sqrt(5))
          yes: 't < -2.132 ? 1 : 0'
        prompt: |
          A buyer suspects that a rope's mean breaking strength is below the advertised 50 kN. Five randomly chosen pieces break at @{v} kN. Strengths are roughly normal. With 4 df, the t curve has an area of 0.05 above 2.132. What are the statistic and the decision at $\alpha = 0.05$?
        choice:
          show: '$t = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[t, yes]'}
          wrong:
            - value: '[t, 1 - yes]'
              why: '@{yes == 1 ? "That compares with the upper cutoff. The alternative is a lower mean, so the test rejects below −2.132." : "A sample mean under 50 is not enough. The statistic has to fall below −2.132."}'
            - value: '[(m - 50) / s, 0]'
              why: That divides by the standard deviation of single pieces, leaving out $\sqrt{5}$.
            - value: '[t * sqrt(5), 1]'
              why: That divides the standard deviation by 5 in place of $\sqrt{5}$, which makes the standard error too small.
        verify: tail = 0.5 - integrate(f(u) = 0.375 * (1 + u^2 / 4)^(-2.5), answer[1], 0); near(50 + answer[1] * std(v) / sqrt(5), mean(v)) and (answer[2] == 1) == (tail < 0.05)
        steps:
          - title: Summarize the five strengths
            text: |
              Their mean is $@{sum(v)}/5 = @{m}$ kN, and their squared deviations from it add to @{S}.
              $$s = \sqrt{\frac{@{S}}{4}} \approx @{fix(s, 3)}\ \text{kN}$$
          - title: Measure the shortfall in standard errors
            text: |
              The null hypothesis is $\mu = 50$, and a mean of five has a standard error of $s/\sqrt{5}$.
              $$t = \frac{@{m} - 50}{@{fix(s, 3)}/\sqrt{5}} \approx @{fix(t, 2)}$$
          - title: Compare with the cutoff on the correct side
            text: |
              The alternative is $\mu < 50$, so by symmetry the cutoff is −2.132. @{yes == 1 ? "The statistic is below it, so there is convincing evidence that the mean is under 50 kN." : "The statistic does not reach it, so a shortfall of this size could plausibly be chance."}
        takeaway: For a "less than" alternative, reject only when the statistic is below the negative critical value.
      - id: wrong-null-value
        title: Output for the wrong null value
        skill: 4
        kind: chain
        variants:
          - {m: 20.8, T: 52, m0: 20}
          - {m: 14.4, T: 36, m0: 15}
          - {m: 31.5, T: 63, m0: 30}
        let:
          se: round(m / T, 6)
        prompt: |
          A lab wants to test whether protein bars have a mean of @{m0} g of protein. Its sample has a mean of @{m} g. By mistake, the software was left to test $H_0\colon \mu = 0$, and it printed $t = @{T}$. What is the t statistic, with its sign, for $H_0\colon \mu = @{m0}$?
        number:
          answer: round((m - m0) / se, 6)
          slips:
            - value: T - m0
              why: That subtracts grams from a count of standard errors. The @{m0} g must first be divided by the standard error.
            - value: m - m0
              why: That is the gap in grams. The statistic measures it in standard errors.
        verify: near(answer / T, 1 - m0 / m)
        steps:
          - title: Write out what the software calculated
            text: |
              It measured the sample mean's distance from zero in standard errors.
              $$\frac{@{m} - 0}{\text{SE}} = @{T}$$
          - title: Recover the standard error
            text: |
              It is $s/\sqrt{n}$, which depends only on the data, so it is the same for any null value.
              $$\text{SE} = \frac{@{m}}{@{T}} = @{se}\ \text{g}$$
          - title: Measure from the intended value
            text: |
              The printed statistic showed only that the bars contain some protein. The one that tests the label is
              $$t = \frac{@{m} - @{m0}}{@{se}} = @{round((m - m0) / se, 6)}$$
        takeaway: A t statistic means something only next to its null value, so check which one the software used.
      - id: fewest-to-reject
        title: The count that would be convincing
        skill: 3
        kind: chain
        variants:
          - {n: 200, p: 0.30, a: 0.05, z: 1.645, z2: 1.960}
          - {n: 250, p: 0.20, a: 0.01, z: 2.326, z2: 2.576}
          - {n: 500, p: 0.20, a: 0.05, z: 1.645, z2: 1.960}
        let:
          se: sqrt(p * (1 - p) / n)
          c: p + z * se
        prompt: |
          A clinic will try a new program on @{n} randomly chosen smokers. It will use a z test, with no continuity correction, of $H_0\colon p = @{p}$ against $H_a\colon p > @{p}$, where $p$ is the quit rate. The normal curve has an area of @{a} above @{z} and @{a / 2} above @{z2}. What is the smallest number of quitters that rejects $H_0$ at $\alpha = @{a}$?
        number:
          answer: ceil(n * c)
          slips:
            - value: floor(n * c)
              why: That count gives a statistic just under @{z}. The cutoff has to be rounded up.
            - value: ceil(n * (p + z2 * se))
              why: That uses the two-sided cutoff. This alternative puts all of $\alpha$ in the upper tail.
            - value: round(n * p) + 1
              why: That only just beats the @{round(n * p)} expected under the null, which chance does about half the time.
        verify: pv(k) = 1 - normalCdf(k, n * p, sqrt(n * p * (1 - p))); pv(answer) <= a and pv(answer - 1) > a
        steps:
          - title: Decide how large the statistic must be
            text: |
              Only high quit rates support the alternative, so the whole @{a} goes in the upper tail and $z$ must reach @{z}.
          - title: Find the standard error under the null
            text: |
              It uses the null rate, so it is known before any data come in.
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} \approx @{fix(se, 5)}$$
          - title: Work back to a sample proportion
            text: |
              The sample must be at least @{z} standard errors above @{p}.
              $$@{p} + @{z}(@{fix(se, 5)}) \approx @{fix(c, 4)}$$
          - title: Turn it into a count of people
            text: |
              That is $@{fix(c, 4)}(@{n}) \approx @{fix(n * c, 1)}$ smokers. The first whole number to reach it is @{ceil(n * c)}.
        takeaway: Running a test backward from its critical value shows what result it would take to reject.
  - id: errors-and-power
    title: Errors and Power
    cards:
      - title: False alarms and misses
        text: |
          A test can go wrong in two ways.

          | Decision | $H_0$ true | $H_0$ false |
          |---|---|---|
          | Reject | Type I error | Correct |
          | Do not reject | Correct | Type II error |

          When the null is true, a **Type I error** has probability $\alpha$. When it is false, the chance of rejecting it is the **power**, and a **Type II error** has probability one minus the power.

          With $\alpha = 0.05$ and power 0.7, expect 5 rejections among 100 true nulls, and 70 among 100 false ones.
      - title: What power depends on
        text: |
          For a mean, power depends on how many standard errors separate the truth from the null value. If they differ by $\delta$, that distance is
          $$\frac{\delta}{\sigma/\sqrt{n}} = \frac{\delta\sqrt{n}}{\sigma}$$
          So power rises with a larger effect, a larger sample or less variable data. Two z tests with the same distance and the same rejection rule have the same power. A smaller $\alpha$ moves the cutoff outward, which gives fewer false alarms but also less power.
      - title: Calculating power
        text: |
          First use the **null** to find which sample means reject. Then use the **true** mean to find how often they occur.

          A test of $\mu = 20$ has a standard error of 1 and rejects when $\bar{x} > 22$. If the true mean is 24, that cutoff is 2 standard errors below it. The power is the normal area above $z = -2$, about 0.98.
        figures:
          - alt: Two bell curves are centered at 20 for the null and 24 for the truth. The area under the true curve to the right of 22 is shaded.
            plot: |
              x 16..28 "Sample mean" step=2
              y 0..1.3 hidden
              axes height=110 nogrid
              shade exp(-(x - 24)^2/2) on=22..28
              fn exp(-(x - 24)^2/2) blue
              fn exp(-(x - 20)^2/2) gray dashed
              text 20,1.15 "Null"
              text 24,1.15 "Truth"
    problems:
      - id: name-the-outcome
        title: The outcome of a fraud check
        skill: 5
        variants:
          - {act: blocks, fact: legitimate, key: one}
          - {act: approves, fact: fraudulent, key: two}
          - {act: blocks, fact: fraudulent, key: hit}
        prompt: |
          A bank treats each card payment as a test, with the null hypothesis that the payment is legitimate. It blocks a payment when it rejects the null. Today it @{act} a payment that is in fact @{fact}. Which describes this outcome?
        choice:
          pick: key
          options:
            - id: one
              text: A Type I error
              why: That error needs a true null, which here means a legitimate payment. This one was fraudulent.
            - id: two
              text: A Type II error
              why: That error is a failure to reject, which here means approving. This payment was blocked.
            - id: hit
              text: A correct rejection
              why: '@{key == "one" ? "The null was rejected, but it was true, so the rejection was a mistake." : "The null deserved to be rejected, but approving the payment means that it was not."}'
            - id: pass
              text: A correct failure to reject
              why: 'That would be approving a legitimate payment, but this one was @{act == "blocks" ? "blocked" : "fraudulent"}.'
        steps:
          - title: Decide whether the null is true
            text: |
              The payment is @{fact}, so the null hypothesis is @{fact == "legitimate" ? "true" : "false"}.
          - title: Translate the bank's action
            text: |
              The bank @{act} the payment, which means that it @{act == "blocks" ? "rejects" : "fails to reject"} the null.
          - title: Compare the decision with the truth
            text: |
              @{key == "one" ? "Rejecting a true null is a Type I error. Its cost here is an honest customer turned away." : key == "two" ? "Failing to reject a false null is a Type II error. Its cost here is the money lost to fraud." : "Rejecting a false null is correct. The share of frauds that end this way is the power of the check."}
        takeaway: To name an error, settle separately whether the null is true and whether it was rejected.
      - id: lose-power
        title: A change that weakens a study
        skill: 6
        prompt: |
          A team plans a test of whether a diet lowers mean cholesterol. Each change below would be made alone. Which one would make the team **more** likely to miss a real effect?
        choice:
          right: Lowering $\alpha$ from 0.05 to 0.01
          wrong:
            - text: Raising the sample from 50 to 100
              why: More people shrink the standard error, so the same effect stands out more clearly.
            - text: Using a lab test with less noise
              why: Less variable readings shrink the standard error, just as a larger sample does.
            - text: Using a diet with a larger effect
              why: A true mean farther from the null value sends more samples past the cutoff.
        steps:
          - title: Name the risk in the question
            text: |
              Missing a real effect is a Type II error. It becomes more likely when power falls.
          - title: See which changes move the statistic
            text: |
              The statistic is an effect over a standard error. A larger effect raises the top, and more people or less noise lowers the bottom. All three raise the power.
          - title: See which change moves the cutoff
            text: |
              At $\alpha = 0.01$, samples with p-values between 0.01 and 0.05 no longer reject. Some real effects that would have been found are now missed.
        takeaway: With everything else fixed, guarding harder against false alarms means missing more real effects.
      - id: keep-the-power
        title: Resizing a study for a smaller effect
        skill: 6
        kind: chain
        variants:
          - {n: 32, d1: 6, s1: 12, d2: 3, s2: 18}
          - {n: 50, d1: 8, s1: 20, d2: 2, s2: 10}
          - {n: 72, d1: 5, s1: 15, d2: 4, s2: 18}
        let:
          k: round((d1 / d2) * (s2 / s1), 6)
        prompt: |
          With @{n} subjects, a z test has about 80% power to detect a change of @{d1} ms in mean reaction time when the standard deviation is @{s1} ms. A new study will use the same test and $\alpha$, but it must detect a change of @{d2} ms when the standard deviation is @{s2} ms. How many subjects give it exactly the same power?
        number:
          answer: round(n * k^2)
          slips:
            - value: n * k
              why: That multiplies the sample size by @{k}, but it is $\sqrt{n}$ that must grow by that factor.
            - value: n * (d1 / d2)^2
              why: That allows for the smaller effect but not for the change in standard deviation.
        verify: near(normalCdf(1.96 * s2 / sqrt(answer), d2, s2 / sqrt(answer)), normalCdf(1.96 * s1 / sqrt(n), d1, s1 / sqrt(n)))
        steps:
          - title: Find what has to stay the same
            text: |
              Power is set by the effect measured in standard errors, so that must match in the two studies.
              $$\frac{@{d2}\sqrt{n}}{@{s2}} = \frac{@{d1}\sqrt{@{n}}}{@{s1}}$$
          - title: Isolate the root of the sample size
            text: |
              Multiply by @{s2} and divide by @{d2}. The factor in front of $\sqrt{@{n}}$ is then
              $$\frac{@{d1} \times @{s2}}{@{s1} \times @{d2}} = @{k}$$
          - title: Square to get the sample size
            text: |
              If $\sqrt{n}$ must be @{k} times as large, $n$ must grow by the square of that.
              $$n = @{k}^2 \times @{n} = @{round(n * k^2)}$$
        takeaway: The sample size needed grows with the square of the ratio of noise to effect.
      - id: false-discoveries
        title: False alarms among the winners
        skill: 5
        kind: chain
        variants:
          - {R: 100, w: 0.80, a: 0.05}
          - {R: 200, w: 0.60, a: 0.05}
          - {R: 50, w: 0.50, a: 0.10}
        let:
          F: round((1000 - R) * a, 6)
          T: round(R * w, 6)
        prompt: |
          A lab screens 1,000 compounds, testing each against the null hypothesis that it has no effect. In truth, @{R} work and the rest have no effect. Each test uses $\alpha = @{a}$ and has power @{w} for a compound that works. Going by the expected counts, what percent of the significant results will be Type I errors?
        number:
          answer: 100 * F / (F + T)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * a
              why: That is the percent of useless compounds that test significant. The question asks what percent of significant ones are useless.
            - value: 100 * F / (F + R)
              why: That assumes that every working compound is detected. Only @{pct(w)} of them are.
            - value: 100 * T / (F + T)
              why: That is the percent of significant results that are real effects.
        verify: near(answer / (100 - answer), (1000 / R - 1) * a / w)
        steps:
          - title: Count the false alarms
            text: |
              A Type I error can happen only where the null is true, which is for @{1000 - R} compounds.
              $$@{a}(@{1000 - R}) = @{F}$$
          - title: Count the real discoveries
            text: |
              Power is the share of working compounds that test significant.
              $$@{w}(@{R}) = @{T}$$
          - title: Look only at the significant results
            text: |
              The lab sees @{F + T} of them and cannot tell the two kinds apart.
              $$\frac{@{F}}{@{F} + @{T}} \approx @{pct(F / (F + T), 1)}$$
        takeaway: When real effects are rare, the share of significant results that are false can be far above the significance level.
      - id: compute-the-power
        title: The chance of catching an overfill
        skill: 6
        kind: chain
        variants:
          - {m0: 500, s: 12, n: 36, m1: 506}
          - {m0: 750, s: 15, n: 25, m1: 760.5}
          - {m0: 400, s: 16, n: 64, m1: 403}
        let:
          se: s / sqrt(n)
          c: m0 + 2 * se
          z: (c - m1) / se
          A: round(normalCdf(abs(z)), 4)
          W: 'z < 0 ? A : 1 - A'
        prompt: |
          A machine's fills are normal with a known standard deviation of @{s} g. An inspector weighs @{n} random boxes to test $H_0\colon \mu = @{m0}$ against $H_a\colon \mu > @{m0}$, and rejects when $z > 2$. What is the power of the test if the true mean is @{m1} g?

          | $z$ | Area below $z$ |
          |---|---|
          | 0.5 | 0.6915 |
          | 1.0 | 0.8413 |
          | 1.5 | 0.9332 |
          | 2.0 | 0.9772 |
        number:
          answer: W
          decimals: 2
          slips:
            - value: 1 - W
              why: That is the chance that the sample mean stays under the cutoff, which is a Type II error.
            - value: '0.0228'
              why: That is the chance of rejecting when the mean is @{m0} g, which is $\alpha$. Power uses the true mean.
        verify: near(answer, integrate(f(u) = exp(-(u - (m1 - m0) * sqrt(n) / s)^2 / 2) / sqrt(2 * pi), 2, 14), 0.001)
        steps:
          - title: Find which sample means reject the null
            text: |
              The standard error is $@{s}/\sqrt{@{n}} = @{se}$ g, and the test rejects beyond 2 of them above the null value.
              $$@{m0} + 2(@{se}) = @{c}\ \text{g}$$
          - title: See where that cutoff lies under the truth
            text: |
              Sample means really center on @{m1} g, with the same standard error.
              $$z = \frac{@{c} - @{m1}}{@{se}} = @{z}$$
          - title: Take the area that rejects
            text: |
              Power is the area above the cutoff. @{z < 0 ? "By symmetry, that equals the area below" : "That is 1 minus the area below"} @{abs(z)}, which gives @{fix(W, 4)}. The inspector catches this overfill with probability about @{fix(W, 2)}.
        takeaway: The null hypothesis sets the cutoff, and the true value sets the chance of passing it.
