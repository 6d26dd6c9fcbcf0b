skills:
  - Find the standard error of a mean or a proportion
  - Say what a confidence level does and does not promise
  - Build a confidence interval for a proportion
  - Build a t interval for a mean
  - Plan a sample size for a target margin of error
  - Resample data and read a bootstrap percentile interval
lessons:
  - id: standard-errors-and-confidence
    title: Standard Errors and Confidence
    cards:
      - title: How far an estimate tends to miss
        text: |
          A different random sample would give a different estimate. The **standard error** (SE) estimates the typical size of that variation. For a mean and for a proportion it is
          $$\frac{s}{\sqrt{n}} \qquad \text{and} \qquad \sqrt{\frac{\hat{p}(1 - \hat{p})}{n}}$$
          If 25 apples have standard deviation $s = 20$ g, single apples differ from the mean by about 20 g, but their mean has an SE of only $20/5 = 4$ g. Because of the square root, 100 times the data gives just 10 times the precision.
      - title: An estimate with a margin
        text: |
          A **confidence interval** is an estimate plus or minus a **margin of error**. In a large random sample, the estimate lands within about 2 standard errors of the parameter 95% of the time, so that margin gives a 95% interval.

          A mean of 150 g with an SE of 4 g gives about 142 to 158 g. These are the plausible values of the **population mean**. The interval says little about single apples, which vary much more.
      - title: The level is a success rate
        text: |
          The parameter is fixed, and it is the interval that changes from sample to sample. The **confidence level** is the share of all random samples whose interval captures the parameter. The rest miss through chance alone, and nothing in a sample reveals that it is one of them.

          For independent samples, chances multiply. Two 80% intervals will both succeed with probability $0.8^2 = 0.64$, so at least one will miss with probability 0.36.
        figures:
          - alt: Five intervals are stacked across a dashed line at the true value. Four cross the line, and one lies wholly to its right.
            plot: |
              x 0..10 "Five samples, one miss" bare
              y 0..7 hidden
              axes height=110 nogrid
              vline 5 "μ"
              line 2.6,1 6,1 blue
              line 4.2,2 7.6,2 blue
              line 5.6,3 9,3 orange
              line 3.4,4 6.8,4 blue
              line 2,5 5.4,5 blue
    problems:
      - id: error-of-a-mean
        title: The precision of a mean bill
        skill: 1
        variants:
          - {n: 36, m: 84, s: 27}
          - {n: 64, m: 112, s: 30}
          - {n: 100, m: 67, s: 24}
        prompt: |
          A random sample of @{n} receipts from a supermarket has a mean of \$@{m} and a standard deviation of \$@{s}. What is the standard error of the sample mean?
        number:
          answer: s / sqrt(n)
          unit: $
          slips:
            - value: s / n
              why: That divides by the sample size. Precision improves only with its square root.
            - value: s
              why: That is how much single receipts vary. A mean of @{n} receipts varies much less.
        verify: near((n * answer)^2, sumOf(f(k) = s^2, 1, n))
        steps:
          - title: Decide whose variation is wanted
            text: |
              The \$@{s} describes single receipts. The question is how much the mean of @{n} receipts would change from one sample to another.
          - title: Allow for the averaging
            text: |
              Large and small bills partly cancel within a sample, which divides the spread by $\sqrt{n}$.
              $$\text{SE} = \frac{@{s}}{\sqrt{@{n}}} = @{money(s / sqrt(n))}$$
          - title: Say what the result means
            text: |
              A sample mean such as this \$@{m} typically misses the mean of all receipts by about @{money(s / sqrt(n))}.
        takeaway: A standard deviation describes individuals, and a standard error describes an estimate.
      - id: rank-four-polls
        title: Ranking four polls by precision
        skill: 1
        prompt: |
          Four polls each take a random sample from a large population. Order their results by the standard error of the sample proportion, smallest first.
        order:
          - text: 50% of 400 people
            why: An even split varies most, but four times the sample halves its standard error to 0.025.
          - text: 10% of 100 people
            why: This is the most lopsided of the small polls, and its standard error is 0.03.
          - text: 80% of 100 people
            why: It is nearer to an even split than 10% is, so its standard error is 0.04.
          - text: 50% of 100 people
            why: An even split in a small sample gives the largest standard error, 0.05.
        steps:
          - title: Compare the polls of equal size
            text: |
              For these, only $\hat{p}(1 - \hat{p})$ differs. It is 0.09 at 10%, 0.16 at 80% and 0.25 at 50%, so it grows as the split gets more even.
          - title: Turn those products into standard errors
            text: |
              Dividing by 100 and taking the root gives 0.03, 0.04 and 0.05.
          - title: Place the larger poll
            text: |
              Its even split works against it and its size works for it, so calculate.
              $$\sqrt{\frac{0.5(0.5)}{400}} = 0.025$$
        takeaway: A proportion is estimated most precisely when the sample is large and the split is lopsided.
      - id: what-is-captured
        title: Reading an interval for screen time
        skill: 2
        variants:
          - {n: 200, lo: 3.8, hi: 4.4, C: 95}
          - {n: 150, lo: 4.5, hi: 5.1, C: 90}
        prompt: |
          From a random sample of @{n} students at a university, a @{C}% confidence interval for mean daily phone use is @{lo} to @{hi} hours. What does the @{C}% describe?
        choice:
          right: How often this method captures the mean of all the students
          wrong:
            - text: How many of the students use a phone for @{lo} to @{hi} hours
              why: The interval is built from the standard error of a mean. Individual students are spread far more widely.
            - text: How often this method captures the mean of the sample taken
              why: The sample mean is the center of its interval, so it is captured every time.
            - text: How often a new sample's mean will be from @{lo} to @{hi} hours
              why: New means scatter around the true mean, and this interval is probably not centered exactly there.
        steps:
          - title: Name the unknown number
            text: |
              The sample mean is known to be @{fix((lo + hi) / 2, 1)} hours, the interval's midpoint. What is unknown is the mean for every student at the university.
          - title: Imagine repeating the study
            text: |
              Each new sample of @{n} would give a new interval, while the university's mean stayed where it is.
          - title: Attach the percent to what repeats
            text: |
              About @{C} of every 100 such intervals would contain that mean. We cannot tell whether this one does, so our confidence rests on the method's record.
        takeaway: A confidence level tells how often the method captures the parameter, not where individuals or future samples fall.
      - id: how-many-more
        title: Extra data for a smaller error
        skill: 1
        kind: chain
        variants:
          - {n: 40, a: 1.2, b: 0.6}
          - {n: 25, a: 0.9, b: 0.3}
          - {n: 64, a: 1.5, b: 1.0}
        let:
          k: round(a / b, 4)
          N: round(n * k^2)
        prompt: |
          After measuring @{n} randomly chosen seedlings, a botanist finds that their mean height has a standard error of @{a} cm. She wants it to be @{b} cm. If the standard deviation of the heights stays the same, how many **more** seedlings must she measure?
        number:
          answer: N - n
          slips:
            - value: N
              why: That is the total needed. She has already measured @{n} of them.
            - value: n * k - n
              why: That multiplies the sample size by @{k}, which divides the standard error by only the square root of @{k}.
        verify: near(a * sqrt(n) / sqrt(n + answer), b)
        steps:
          - title: Find the factor by which the error must shrink
            text: |
              The standard error has to be divided by $@{a}/@{b} = @{k}$.
          - title: Turn that into a factor for the sample size
            text: |
              In $s/\sqrt{n}$ only the denominator can change, so $\sqrt{n}$ must grow by a factor of @{k}, and $n$ by its square.
              $$@{n} \times @{k}^2 = @{N}$$
          - title: Allow for the data in hand
            text: |
              The first seedlings still count, so she needs $@{N} - @{n} = @{N - n}$ more.
        takeaway: To divide a standard error by some factor, multiply the sample size by the square of that factor.
      - id: at-least-one-miss
        title: Many intervals in one report
        skill: 2
        kind: chain
        variants:
          - {k: 10, C: 95}
          - {k: 8, C: 90}
          - {k: 20, C: 99}
        let:
          c: C / 100
        prompt: |
          An agency will take independent random samples in @{k} counties and publish a @{C}% confidence interval for each county's mean rent. Assume that each interval has exactly its stated confidence level. What is the probability that at least one of the intervals will miss its county's true mean?
        number:
          answer: 1 - c^k
          decimals: 3
          slips:
            - value: 1 - c
              why: That is the chance that one particular interval misses, but there are @{k} chances to miss.
            - value: c^k
              why: That is the probability that every interval captures its mean.
            - value: k * (1 - c)
              why: That is the expected number of misses. As a probability, it counts reports with several misses more than once.
        verify: near(answer, sumOf(f(j) = binomialPmf(j, k, 1 - C / 100), 1, k))
        steps:
          - title: Read the level as a probability
            text: |
              Before a county's sample is drawn, its interval has probability @{c} of capturing the true mean.
          - title: Find the chance of a perfect report
            text: |
              The samples are independent, so the @{k} chances of success multiply.
              $$@{c}^@{k} \approx @{fix(c^k, 3)}$$
          - title: Take the opposite event
            text: |
              Any report that is not perfect has at least one miss.
              $$1 - @{fix(c^k, 3)} = @{fix(1 - c^k, 3)}$$
        takeaway: A confidence level applies to one interval at a time, so expect some misses in a long list of them.
  - id: intervals-for-proportions-and-means
    title: Intervals for Proportions and Means
    cards:
      - title: An interval for a proportion
        text: |
          The margin of error is a **critical value** $z^*$ times the standard error. Higher confidence takes a larger $z^*$, and so a wider interval.
          $$\hat{p} \pm z^*\sqrt{\frac{\hat{p}(1 - \hat{p})}{n}}$$
          This needs a random sample with at least 10 of each outcome.

          If 20 of 100 people say yes, the SE is 0.04. For 95% confidence, $z^* = 1.96$, so the interval is $0.20 \pm 0.078$. Every value in it is under 0.30, so it supports a claim that fewer than 30% would say yes.
      - title: An interval for a mean
        text: |
          The standard error of a mean uses $s$, which is itself only an estimate. To allow for that, the critical value $t^*$ comes from a **t distribution** with $n - 1$ **degrees of freedom** (df). It is larger than $z^*$, above all in small samples.
          $$\bar{x} \pm t^*\frac{s}{\sqrt{n}}$$
          The sample must be random. If it is small, the population should also be roughly normal, so look out for strong skew and outliers.
      - title: Building one and taking it apart
        text: |
          Nine loaves have a mean mass of 500 g and a standard deviation of 12 g. The SE is $12/3 = 4$ g. With 8 df, 95% confidence takes $t^* = 2.306$, so the margin is
          $$2.306(4) \approx 9.2\ \text{g}$$
          The interval is 490.8 to 509.2 g.

          You can also work backward. The midpoint of an interval is the estimate, half its width is the margin, and the margin divided by the critical value is the SE.
    problems:
      - id: upper-limit-for-a-share
        title: How high a share might be
        skill: 3
        variants:
          - {k: 60, n: 400}
          - {k: 70, n: 250}
          - {k: 210, n: 600}
        let:
          p: k / n
          se: sqrt(p * (1 - p) / n)
        prompt: |
          In a random sample of @{n} cars in a large city, @{k} have an underinflated tire. What is the upper limit of the usual 95% z interval for the proportion of all the city's cars that have one? Use $z^* = 1.96$, and give a decimal.
        number:
          answer: p + 1.96 * se
          decimals: 3
          slips:
            - value: p + se
              why: That adds one standard error. For 95% confidence the margin is 1.96 of them.
            - value: 1.96 * se
              why: That is the margin of error. Add it to the sample proportion.
        verify: near(normalCdf(answer * n, k, sqrt(k * (n - k) / n)), 0.975, 0.0001)
        steps:
          - title: Find the center of the interval
            text: |
              The best single estimate is $\hat{p} = @{k}/@{n} = @{p}$. Both outcomes occur well over 10 times, so a z interval is suitable.
          - title: Find the standard error
            text: |
              This is how much $\hat{p}$ typically varies between samples of @{n} cars.
              $$\sqrt{\frac{@{p}(@{fix(1 - p, 2)})}{@{n}}} \approx @{fix(se, 5)}$$
          - title: Go one margin above the center
            text: |
              The upper limit is the highest proportion that remains plausible.
              $$@{p} + 1.96(@{fix(se, 5)}) \approx @{fix(p + 1.96 * se, 3)}$$
        takeaway: Each limit of an interval is the estimate moved by a critical value times the standard error.
      - id: charging-interval
        title: An interval for charging time
        skill: 4
        variants:
          - {n: 16, m: 95, s: 12, t: 2.131}
          - {n: 9, m: 72, s: 7.5, t: 2.306}
          - {n: 25, m: 110, s: 20, t: 2.064}
        let:
          se: s / sqrt(n)
        prompt: |
          A random sample of @{n} phones of one model take a mean of @{m} minutes to charge, with a standard deviation of @{s} minutes. Charging times are roughly normal. Using $t^* = @{t}$, which is the 95% confidence interval for the model's mean charging time?
        choice:
          show: '@{fix(m - it, 1)} to @{fix(m + it, 1)} min'
          right: {value: t * se}
          wrong:
            - value: t * s
              why: That uses the spread of single phones. An interval for the mean uses the standard error.
            - value: se
              why: That reaches only one standard error each way, leaving out the critical value.
            - value: t * s / n
              why: That divides the standard deviation by @{n} in place of its square root.
        verify: near(2 * integrate(f(u) = gamma(n / 2) / (sqrt((n - 1) * pi) * gamma((n - 1) / 2)) * (1 + u^2 / (n - 1))^(-n / 2), 0, answer * sqrt(n) / s), 0.95, 0.001)
        steps:
          - title: Go from single phones to their mean
            text: |
              The interval is about a mean, so it needs the standard error.
              $$\frac{@{s}}{\sqrt{@{n}}} = @{se}\ \text{min}$$
          - title: Widen it to the confidence level
            text: |
              With @{n - 1} df, 95% of sample means land within @{t} estimated standard errors of the true mean.
              $$@{t}(@{se}) \approx @{fix(t * se, 1)}\ \text{min}$$
          - title: Put the margin on both sides
            text: |
              The sample mean could be too high or too low, so the interval is $@{m} \pm @{fix(t * se, 1)}$, or @{fix(m - t * se, 1)} to @{fix(m + t * se, 1)} minutes.
        takeaway: Divide the standard deviation by the root of the sample size before you multiply by the critical value.
      - id: interval-from-five-values
        title: An interval from raw measurements
        skill: 4
        kind: chain
        variants:
          - {v: [48, 52, 55, 57, 63]}
          - {v: [31, 34, 36, 41, 43]}
          - {v: [22, 25, 30, 31, 32]}
        let:
          m: mean(v)
          S: sum((v - m) .^ 2)
          s: sqrt(S / 4)
          se: s / sqrt(5)
        prompt: |
          Five soil cores taken at random in a field hold these amounts of phosphorus, in parts per million (ppm): @{v}. Assume that such readings are normally distributed. What is the lower limit of the 95% t interval for the field's mean?

          | df | $t^*$ for 95% |
          |---|---|
          | 3 | 3.182 |
          | 4 | 2.776 |
          | 5 | 2.571 |
        number:
          answer: m - 2.776 * se
          decimals: 1
          unit: ppm
          slips:
            - value: m - 2.571 * se
              why: That uses 5 degrees of freedom. Five readings give one fewer than that.
            - value: m - 2.776 * s
              why: That uses the standard deviation of single cores in place of the standard error of their mean.
            - value: m - 1.96 * se
              why: That uses the normal value 1.96, which is too small when the spread is estimated from five readings.
        verify: near(integrate(f(u) = 0.375 * (1 + u^2 / 4)^(-2.5), 0, (mean(v) - answer) * sqrt(5) / std(v)), 0.475, 0.0005)
        steps:
          - title: Summarize the sample
            text: |
              The mean is $@{sum(v)}/5 = @{m}$ ppm. The deviations are @{v - m}, and their squares add to @{S}.
              $$s = \sqrt{\frac{@{S}}{4}} \approx @{fix(s, 3)}$$
          - title: Find the standard error
            text: |
              The mean of five cores varies less than a single core does.
              $$\frac{@{fix(s, 3)}}{\sqrt{5}} \approx @{fix(se, 3)}$$
          - title: Choose the critical value and subtract the margin
            text: |
              There are $5 - 1 = 4$ degrees of freedom, so $t^* = 2.776$. In ppm, the lower limit is
              $$@{m} - 2.776(@{fix(se, 3)}) \approx @{fix(m - 2.776 * se, 1)}$$
        takeaway: A small sample widens an interval twice, through a larger standard error and a larger critical value.
      - id: claim-a-majority
        title: When a poll can claim a majority
        skill: 3
        kind: chain
        variants:
          - {k: 218, n: 400, key: one}
          - {k: 327, n: 600, key: two}
          - {k: 135, n: 250, key: none}
          - {k: 550, n: 1000, key: three}
        let:
          p: k / n
          se: sqrt(p * (1 - p) / n)
          L: p - [1.645, 1.96, 2.576] * se
        prompt: |
          In a random sample of @{commas(n)} of a large city's voters, @{k} support a new park. A newspaper will report majority support only if the whole confidence interval lies above 0.5. The critical values for 90%, 95% and 99% confidence are 1.645, 1.96 and 2.576. At which of these levels can it report a majority?
        choice:
          pick: key
          shuffle: false
          options:
            - id: none
              text: At none of them
              why: The 90% interval starts at @{fix(L[1], 3)}, so at least that one lies wholly above 0.5.
            - id: one
              text: At 90% only
              why: '@{key == "none" ? "A sample majority is not enough. Even the narrowest of the three intervals reaches below 0.5." : "That stops too soon. The wider 95% interval also stays above 0.5."}'
            - id: two
              text: At 90% and 95% only
              why: '@{key == "three" ? "That stops too soon. Even the 99% interval stays above 0.5." : "At 95% the margin of error is larger than the lead over 0.5, so that interval includes minority support."}'
            - id: three
              text: At all three levels
              why: Higher confidence widens an interval. At 99% it reaches down to @{fix(L[3], 3)}.
        verify: 'conf = 2 * normalCdf(k, n / 2, sqrt(k * (n - k) / n)) - 1; answer == (conf > 0.99 ? "three" : conf > 0.95 ? "two" : conf > 0.9 ? "one" : "none")'
        steps:
          - title: Find what the three intervals share
            text: |
              All are centered on $@{k}/@{n} = @{p}$, and all use the same standard error.
              $$\sqrt{\frac{@{p}(@{round(1 - p, 3)})}{@{n}}} \approx @{fix(se, 4)}$$
          - title: Work out each lower limit
            text: |
              Only the lower end can fall below 0.5. Multiply the standard error by each critical value, and subtract that margin from @{p}.

              | Level | Margin | Lower limit |
              |---|---|---|
              | 90% | @{fix(1.645 * se, 3)} | @{fix(L[1], 3)} |
              | 95% | @{fix(1.96 * se, 3)} | @{fix(L[2], 3)} |
              | 99% | @{fix(2.576 * se, 3)} | @{fix(L[3], 3)} |
          - title: Compare the limits with one half
            text: |
              @{key == "none" ? "All three are below 0.5, so the lead is too small to report at any of these levels." : key == "one" ? "Only the 90% limit is above 0.5. The claim does not survive a demand for more confidence." : key == "two" ? "The 90% and 95% limits are above 0.5, but the 99% limit is not." : "All three are above 0.5, so the majority can be reported even at 99% confidence."}
        takeaway: More confidence means a wider interval, so a claim that holds at one level can fail at a higher one.
      - id: change-the-level
        title: Raising a published interval's confidence
        skill: 4
        kind: chain
        variants:
          - {n: 10, lo: 18.0, hi: 26.0, a: 2.262, b: 3.250}
          - {n: 15, lo: 31.0, hi: 43.0, a: 2.145, b: 2.977}
          - {n: 20, lo: 12.5, hi: 19.5, a: 2.093, b: 2.861}
        let:
          m: (lo + hi) / 2
          h: (hi - lo) / 2
          se: h / a
        prompt: |
          A study of @{n} patients reports a 95% t interval of @{lo} to @{hi} days for the mean time to recover from an operation. With @{n - 1} df, the critical values are @{a} for 95% confidence and @{b} for 99%. What is the upper limit of the 99% interval from the same data?
        number:
          answer: m + b * se
          decimals: 1
          unit: days
          slips:
            - value: hi * b / a
              why: That scales the whole upper limit. Only the margin grows, while the center stays at @{m} days.
            - value: m + h * 99 / 95
              why: That scales the margin by the confidence levels. It is proportional to the critical value.
            - value: m + b * h
              why: That treats the old margin as the standard error. It is already @{a} standard errors.
        verify: near((2 * answer - lo - hi) / (hi - lo), b / a)
        steps:
          - title: Recover the sample mean and the margin
            text: |
              A t interval is symmetric, so the mean is its midpoint, @{m} days. The margin is $@{hi} - @{m} = @{h}$ days.
          - title: Strip out the old critical value
            text: |
              What remains is the standard error, which depends on the data and not on the level.
              $$\text{SE} = \frac{@{h}}{@{a}} \approx @{fix(se, 3)}$$
          - title: Rebuild with the new critical value
            text: |
              The center stays put, and the interval reaches farther. In days, its upper limit is
              $$@{m} + @{b}(@{fix(se, 3)}) \approx @{fix(m + b * se, 1)}$$
        takeaway: Changing the confidence level changes only the critical value, not the estimate or its standard error.
  - id: sample-size-and-bootstrap
    title: Sample Size and the Bootstrap
    cards:
      - title: Solve the margin for n
        text: |
          To plan a study, set the margin of error equal to a target $E$ and solve for $n$. For a mean, with a guess $\sigma$ at the standard deviation,
          $$n = \left(\frac{z^*\sigma}{E}\right)^2$$
          With $z^* = 1.96$, $\sigma = 10$ and $E = 4$, this gives 24.01. Round **up**, to 25. For a proportion,
          $$n = \left(\frac{z^*}{E}\right)^2 p(1 - p)$$
          The product $p(1 - p)$ peaks at 0.5, so the safe guess for $p$ is the possible value nearest to 0.5.
      - title: Let the sample stand in for the population
        text: |
          Some statistics, such as a median, have no simple standard error formula. The **bootstrap** imitates repeated sampling by drawing from the sample itself.

          A **resample** has the same size as the original and is drawn **with replacement**, so a value may appear several times or not at all. From 2, 5 and 9, one resample is 5, 5, 9 and another is 2, 9, 9. Calculating the statistic for each of many resamples shows how much it varies.
      - title: Keep the middle of the estimates
        text: |
          For a **percentile interval**, sort the bootstrap estimates and trim the same number from each end, so that the share left equals the confidence level.

          With 1,000 estimates and 90% confidence, 100 must go, which is 50 from each end. The interval runs from the 51st estimate to the 950th. More resamples make those limits steadier, but only more real data make the interval narrower, and no resampling can repair a biased sample.
    problems:
      - id: possible-resample
        title: Spotting a bootstrap resample
        skill: 6
        prompt: |
          A sample consists of the five values 3, 6, 8, 11 and 15. Which of these could be an ordinary bootstrap resample of it?
        choice:
          right: 3, 3, 8, 15, 15
          wrong:
            - text: 3, 6, 9, 11, 15
              why: The value 9 is not in the sample. Resampling reuses the data and never invents values.
            - text: 6, 8, 11, 15
              why: That has only four values. A resample keeps the original size, so that its statistic varies by the right amount.
            - text: 3, 6, 6, 8, 11, 15
              why: A repeat is allowed, but it must take another value's place. This has six values.
        steps:
          - title: Check the size of each list
            text: |
              The aim is to see how a statistic from five values varies, so a resample must hold five values too.
          - title: Check where the values come from
            text: |
              Every draw is one of 3, 6, 8, 11 and 15, which rules out a list with a 9.
          - title: Decide whether repeats are allowed
            text: |
              Each value is put back after it is drawn. So 3 and 15 can each come up twice while 6 and 11 never do.
        takeaway: A bootstrap resample has the original size and the original values, with repeats allowed.
      - id: bootstrap-stages
        title: Bootstrapping a median price
        skill: 6
        prompt: |
          An analyst wants a 95% bootstrap percentile interval for the median price of the homes sold in a county. Put the stages in order.
        order:
          - text: Draw 60 sales at random from the county
            why: The bootstrap needs one real sample to stand in for the population.
          - text: Make 2,000 resamples of 60 prices
            why: Resamples are drawn, with replacement, from the real sample.
          - text: Find the median of each resample
            why: Each resample must exist before it can supply an estimate.
          - text: Sort the 2,000 medians
            why: It is the estimates that are ranked, not the individual prices.
          - text: Trim 50 from each end of the list
            why: Only in a sorted list are the ends the most extreme 2.5% on each side.
        steps:
          - title: Start from real data
            text: |
              The 60 sales are the only information about the county. Everything afterward reuses them.
          - title: Imitate repeating the study
            text: |
              Each resample plays the part of a new sample, and its median plays the part of a new estimate.
          - title: Keep the central estimates
            text: |
              A 95% interval leaves out $0.05(2000) = 100$ of the sorted medians, which is 50 at each end.
        takeaway: A percentile interval is the middle of the resampled statistics, not the middle of the data.
      - id: size-for-a-mean
        title: How many commuters to time
        skill: 5
        variants:
          - {s: 12, m: 2, C: 95, z: 1.96}
          - {s: 15, m: 3, C: 99, z: 2.576}
          - {s: 18, m: 4, C: 90, z: 1.645}
        let:
          raw: (z * s / m)^2
        prompt: |
          A planner wants to estimate a city's mean commute with a margin of error of at most @{m} minutes, at @{C}% confidence. An earlier study suggests a standard deviation of @{s} minutes. Using $z^* = @{z}$, what is the smallest random sample that will do?
        number:
          answer: ceil(raw)
          slips:
            - value: floor(raw)
              why: That rounds down, which leaves the margin just over @{m} minutes.
            - value: ceil(z * s / m)
              why: That is the size needed for $\sqrt{n}$. It still has to be squared.
        verify: z * s / sqrt(answer) <= m and z * s / sqrt(answer - 1) > m
        steps:
          - title: Write the requirement on the margin
            text: |
              The margin is the critical value times the standard error of the mean.
              $$@{z} \cdot \frac{@{s}}{\sqrt{n}} \le @{m}$$
          - title: Solve for the sample size
            text: |
              Multiply by $\sqrt{n}$, divide by @{m}, and square both sides.
              $$n \ge \left(\frac{@{z} \times @{s}}{@{m}}\right)^2 \approx @{fix(raw, 1)}$$
          - title: Choose a whole number that meets it
            text: |
              A sample of @{floor(raw)} is below this bound, so the planner needs @{ceil(raw)} commuters.
        takeaway: Solve the margin of error for the sample size, and round up.
      - id: trim-the-tails
        title: An interval from sorted estimates
        skill: 6
        kind: chain
        variants:
          - {B: 200, C: 95, lo: [31, 33, 34, 36, 37, 38, 39, 40, 41, 42, 43], hi: [58, 59, 60, 61, 63, 64, 66, 67, 69, 72, 76]}
          - {B: 80, C: 90, lo: [18, 20, 21, 23, 24, 25, 26, 27, 28, 29, 30], hi: [44, 45, 46, 47, 49, 50, 52, 54, 55, 58, 63]}
          - {B: 120, C: 95, lo: [52, 55, 57, 58, 60, 61, 62, 63, 64, 65, 66], hi: [83, 84, 85, 86, 87, 89, 90, 92, 95, 97, 99]}
        let:
          k: round(B * (100 - C) / 200)
        prompt: |
          A shop makes @{B} bootstrap estimates of its mean repair time, in minutes.

          The 11 smallest are @{lo}.

          The 11 largest are @{hi}.

          Which is the @{C}% percentile interval? Use the smallest and largest estimates that remain after trimming.
        choice:
          show: '@{it[1]} to @{it[2]} min'
          right: {value: '[lo[k + 1], hi[11 - k]]'}
          wrong:
            - value: '[lo[2 * k + 1], hi[11 - 2 * k]]'
              why: That trims @{100 - C}% from each end, which keeps only the middle @{2 * C - 100}%.
            - value: '[lo[1], hi[11]]'
              why: That is the range of all the estimates. The most extreme @{100 - C}% should be left out.
            - value: '[lo[1], hi[11 - 2 * k]]'
              why: That takes the whole @{100 - C}% off the top. The estimate could err either way, so both ends are trimmed.
        verify: below = count(filter(lo, f(u) = u < answer[1])); above = count(filter(hi, g(u) = u > answer[2])); below == above and near((B - below - above) / B, C / 100)
        steps:
          - title: Find how many estimates to leave out
            text: |
              The interval keeps @{C}% of them, so it drops $@{(100 - C) / 100}(@{B}) = @{2 * k}$. Shared between the two ends, that is @{k} each.
          - title: Count in from the bottom
            text: |
              The @{k} smallest run from @{lo[1]} to @{lo[k]}. Once they are gone, the lowest left is @{lo[k + 1]} minutes.
          - title: Count in from the top
            text: |
              The @{k} largest run from @{hi[11]} down to @{hi[12 - k]}. The highest left is @{hi[11 - k]} minutes.
        takeaway: Split the share that a percentile interval leaves out equally between its two tails.
      - id: size-with-a-known-range
        title: Planning with partial knowledge
        skill: 5
        kind: chain
        variants:
          - {lo: 0.10, hi: 0.20, m: 0.03}
          - {lo: 0.70, hi: 0.90, m: 0.04}
          - {lo: 0.20, hi: 0.60, m: 0.05}
        let:
          p: min(max(0.5, lo), hi)
          far: 'abs(lo - 0.5) > abs(hi - 0.5) ? lo : hi'
          mid: (lo + hi) / 2
          K: (1.96 / m)^2
        prompt: |
          An insurer will survey its customers to estimate the share who have a home alarm. It is sure that the sample proportion will be from @{pct(lo)} to @{pct(hi)}. What is the smallest random sample that keeps the 95% margin of error at or below @{m} for every proportion in that range? Use $z^* = 1.96$.
        number:
          answer: ceil(K * p * (1 - p))
          slips:
            - value: ceil(K * mid * (1 - mid))
              why: That plans for the middle of the range. The margin would be too large if the proportion came out at @{pct(p)}.
            - value: ceil(K * far * (1 - far))
              why: That plans for @{pct(far)}, which is the easiest case in the range, since it is farthest from an even split.
        verify: worst = max(map(round(100 * lo):round(100 * hi), f(j) = j * (100 - j) / 10000)); 1.96 * sqrt(worst / answer) <= m and 1.96 * sqrt(worst / (answer - 1)) > m
        steps:
          - title: Find the hardest case in the range
            text: |
              The margin grows with $p(1 - p)$, which is larger the closer $p$ is to an even split. Within this range, it is greatest at $p = @{p}$.
          - title: Require the margin in that case
            text: |
              A sample that is large enough there is large enough for the rest of the range.
              $$1.96\sqrt{\frac{@{p}(@{round(1 - p, 2)})}{n}} \le @{m}$$
          - title: Square, rearrange and round up
            text: |
              Squaring frees $n$ from the root.
              $$n \ge \frac{1.96^2(@{round(p * (1 - p), 2)})}{@{m}^2} \approx @{fix(K * p * (1 - p), 2)}$$
              The insurer needs @{ceil(K * p * (1 - p))} customers.
        takeaway: Plan a survey for the possible proportion that is closest to one half.
