skills:
  - Compare groups by their percents in a two-way table
  - Recognize and explain Simpson's paradox
  - Calculate a chi-square statistic for goodness of fit
  - Find degrees of freedom and check the chi-square conditions
  - Find the expected counts in a two-way table
  - Draw a conclusion from a chi-square test of association
lessons:
  - id: comparing-percents
    title: Comparing Percents
    cards:
      - title: Divide by each group's own total
        text: |
          A **two-way table** counts individuals by two categorical variables. To compare groups, turn each group's count into a percent of that group.

          | | Passed | Failed |
          |---|---|---|
          | Day class | 60 | 40 |
          | Night class | 18 | 2 |

          More day students passed, but their rate is $60/100 = 60\%$ against $18/20 = 90\%$. The night class is ahead by 30 **percentage points**. As a ratio, called a **relative risk** when the outcome is bad, its rate is $90/60 = 1.5$ times as high.
      - title: An overall rate depends on the mix
        text: |
          An overall rate is a weighted average of the rates in the subgroups. A tutor whose students pass an easy exam 90% of the time and a hard one 50% of the time, with 80% of them taking the hard one, has an overall rate of
          $$0.2(90\%) + 0.8(50\%) = 58\%$$
          A second tutor has lower rates, 80% and 40%, but only 10% of his students take the hard exam.
          $$0.9(80\%) + 0.1(40\%) = 76\%$$
      - title: Simpson's paradox
        text: |
          When one group leads in every subgroup but trails overall, the reversal is called **Simpson's paradox**. It can happen only when the groups have different mixes of easy and hard cases, and even then it need not.

          To take the mix out of a comparison, **standardize**: apply both groups' rates to the same mix. Tutors with pass rates of 90% and 50%, and of 80% and 40%, would score 70% and 60% on an even mix of the two exams.
    problems:
      - id: rank-return-rates
        title: Returns in four departments
        skill: 1
        prompt: |
          A store counts the items that were kept and returned in four departments. Order the departments by the percent of their items that were returned, lowest first.

          | Department | Kept | Returned |
          |---|---|---|
          | Coats | 60 | 20 |
          | Hats | 18 | 12 |
          | Shirts | 450 | 50 |
          | Shoes | 160 | 40 |
        order:
          - text: Shirts
            why: It has the most returns, but they are only 10% of its 500 items.
          - text: Shoes
            why: Its 40 returns are 20% of its 200 items.
          - text: Coats
            why: Its 20 returns are 25% of its 80 items.
          - text: Hats
            why: It has the fewest returns, but they are 40% of its 30 items.
        steps:
          - title: Find how many items each department sold
            text: |
              Add across each row, since every item was either kept or returned. Coats sold 80, hats 30, shirts 500 and shoes 200.
          - title: Divide each count by its own row's total
            text: |
              The rates are $50/500 = 10\%$ for shirts, $40/200 = 20\%$ for shoes, $20/80 = 25\%$ for coats and $12/30 = 40\%$ for hats.
          - title: Compare with the raw counts
            text: |
              The counts of returns run in exactly the opposite order, because they mostly reflect how much each department sells.
        takeaway: When groups differ in size, compare their rates and not their counts.
      - id: relative-risk
        title: Illness after a picnic
        skill: 1
        variants:
          - {a: 24, b: 16, c: 12, d: 68}
          - {a: 15, b: 35, c: 18, d: 132}
          - {a: 45, b: 15, c: 10, d: 30}
        let:
          p: a / (a + b)
          q: c / (c + d)
        prompt: |
          After a picnic, a health officer asks every guest about the potato salad.

          | | Ill | Not ill |
          |---|---|---|
          | Ate it | @{a} | @{b} |
          | Did not | @{c} | @{d} |

          The percent who fell ill among those who ate it is how many times the percent among those who did not?
        number:
          answer: p / q
          decimals: 1
          slips:
            - value: a / c
              why: That compares the numbers who fell ill, but the two groups are not the same size.
            - value: (a / b) / (c / d)
              why: That divides the ill by the not ill in each row, which compares odds. A percent divides by the row's total.
        verify: near(answer * c * (a + b), a * (c + d))
        steps:
          - title: Find the rate among those who ate it
            text: |
              That row holds $@{a} + @{b} = @{a + b}$ guests, so its rate is $@{a}/@{a + b} = @{pct(p)}$.
          - title: Find the rate among the others
            text: |
              Their row holds @{c + d} guests, so its rate is $@{c}/@{c + d} = @{pct(q)}$.
          - title: Compare the rates as a ratio
            text: |
              "How many times" calls for division. The result is the relative risk.
              $$\frac{@{round(100 * p)}}{@{round(100 * q)}} = @{fix(p / q, 1)}$$
        takeaway: A relative risk is one group's rate divided by the other's, each taken from its own total.
      - id: two-repairers
        title: Two technicians and two kinds of job
        skill: 2
        kind: chain
        variants:
          - {a: [19, 20, 56, 80], b: [72, 80, 12, 20], key: ab}
          - {a: [128, 160, 16, 40], b: [45, 50, 75, 150], key: ba}
          - {a: [38, 40, 48, 60], b: [51, 60, 24, 40], key: aa}
        let:
          A: (a[1] + a[3]) / (a[2] + a[4])
          B: (b[1] + b[3]) / (b[2] + b[4])
        prompt: |
          The table shows how many repair jobs two technicians finished on the first visit.

          | Job | Ana | Ben |
          |---|---|---|
          | Easy | @{a[1]} of @{a[2]} | @{b[1]} of @{b[2]} |
          | Hard | @{a[3]} of @{a[4]} | @{b[3]} of @{b[4]} |

          Who has the higher success rate on each kind of job, and who has it overall?
        choice:
          pick: key
          options:
            - id: aa
              text: Ana on each kind, and Ana overall
              why: '@{key == "ab" ? "Leading on each kind does not settle the total. Most of her jobs were hard, which drags her overall rate below his." : "Her overall lead comes from having mostly easy jobs. On each kind, her rate is lower than his."}'
            - id: ab
              text: Ana on each kind, but Ben overall
              why: Overall, Ana succeeds on @{pct(A)} of her jobs and Ben on only @{pct(B)} of his.
            - id: ba
              text: Ben on each kind, but Ana overall
              why: Ben finished more easy jobs, but his rate on them is @{pct(b[1] / b[2])} against her @{pct(a[1] / a[2])}. He trails on hard jobs too.
            - id: bb
              text: Ben on each kind, and Ben overall
              why: '@{key == "ba" ? "Leading on each kind does not settle the total. Most of his jobs were hard, which drags his overall rate below hers." : "Ben has the lower rate on easy jobs and on hard jobs, whatever the totals show."}'
        verify: 'each = a[1] * b[2] > b[1] * a[2] and a[3] * b[4] > b[3] * a[4]; tot = (a[1] + a[3]) * (b[2] + b[4]) > (b[1] + b[3]) * (a[2] + a[4]); answer == (each ? (tot ? "aa" : "ab") : (tot ? "ba" : "bb"))'
        steps:
          - title: Compare rates within each kind of job
            text: |
              Divide each count by the number of such jobs that the technician had.

              | Job | Ana | Ben |
              |---|---|---|
              | Easy | @{pct(a[1] / a[2])} | @{pct(b[1] / b[2])} |
              | Hard | @{pct(a[3] / a[4])} | @{pct(b[3] / b[4])} |
          - title: Add the counts for the overall rates
            text: |
              Percents of different totals cannot simply be averaged. Ana has $@{a[1] + a[3]}/@{a[2] + a[4]} = @{pct(A)}$, and Ben has $@{b[1] + b[3]}/@{b[2] + b[4]} = @{pct(B)}$.
          - title: Look at the mix of jobs
            text: |
              Hard jobs are @{pct(a[4] / (a[2] + a[4]))} of Ana's work and @{pct(b[4] / (b[2] + b[4]))} of Ben's. @{key == "aa" ? "Her harder mix narrows her lead but does not reverse it, so there is no paradox here." : "The one who leads on each kind has so much harder a mix that the overall order reverses. This is the paradox."}
        takeaway: Check the subgroups and the totals separately, because neither comparison settles the other.
      - id: standardize-the-mix
        title: An airline on its rival's schedule
        skill: 2
        kind: chain
        variants:
          - {k1: 38, n1: 40, k2: 112, n2: 160, c: 240, f: 60, R: 84}
          - {k1: 45, n1: 50, k2: 90, n2: 150, c: 350, f: 150, R: 76}
          - {k1: 96, n1: 100, k2: 228, n2: 300, c: 150, f: 50, R: 87}
        let:
          p: 100 * k1 / n1
          q: 100 * k2 / n2
          w: c / (c + f)
          raw: 100 * (k1 + k2) / (n1 + n2)
          S: round(w * p + (1 - w) * q, 6)
        prompt: |
          An airline was on time for @{k1} of @{n1} flights at a sunny airport and @{k2} of @{n2} at a foggy one. Its rival had @{c} flights at the sunny airport and @{f} at the foggy one, and boasts a better overall on-time rate of @{R}%. What would the first airline's overall rate be if it kept its own rate at each airport but had the rival's mix of flights?
        number:
          answer: S
          unit: '%'
          slips:
            - value: raw
              why: That is its actual overall rate, which reflects its own mostly foggy schedule.
            - value: (p + q) / 2
              why: That uses an even mix of the airports. The rival has @{pct(w)} of its flights at the sunny one.
        verify: near(answer * (c + f) / 100, c * k1 / n1 + f * k2 / n2)
        steps:
          - title: Find the airline's rate at each airport
            text: |
              These measure its performance apart from its schedule: $@{k1}/@{n1} = @{p}\%$ in the sun and $@{k2}/@{n2} = @{q}\%$ in the fog.
          - title: Find the rival's mix
            text: |
              The sunny airport has $@{c}/@{c + f} = @{w}$ of the rival's flights, which leaves @{round(1 - w, 2)} for the foggy one.
          - title: Apply the rates to that mix
            text: |
              Now both airlines face the same weather.
              $$@{w}(@{p}\%) + @{round(1 - w, 2)}(@{q}\%) = @{S}\%$$
              That beats the rival's @{R}%, although the airline's actual overall rate is only @{raw}%.
        takeaway: To compare overall rates fairly, apply both sets of subgroup rates to the same mix.
      - id: tipping-mix
        title: The mix at which a lead disappears
        skill: 2
        kind: chain
        variants:
          - {a1: 70, a2: 40, b1: 65, b2: 30, w: 20}
          - {a1: 70, a2: 30, b1: 65, b2: 25, w: 25}
          - {a1: 60, a2: 40, b1: 56, b2: 36, w: 10}
        let:
          B: round(b1 + (b2 - b1) * w / 100, 6)
          u: round((a1 - B) / (a1 - a2), 6)
        prompt: |
          Mia makes @{a1}% of her close shots and @{a2}% of her long shots. Zoe is worse at both, making @{b1}% and @{b2}%. Long shots are @{w}% of Zoe's attempts. Above what percent of long shots among Mia's attempts will Mia have the **lower** overall rate?
        number:
          answer: 100 * u
          unit: '%'
          slips:
            - value: w
              why: With the same mix as Zoe, Mia is still ahead. Her mix must be harder by enough to use up her lead.
            - value: 100 - 100 * u
              why: That is her percent of close shots at the point where the two players tie.
        verify: near(answer * a2 + (100 - answer) * a1, w * b2 + (100 - w) * b1)
        steps:
          - title: Find the rate that Mia has to match
            text: |
              Weight Zoe's two rates by her own mix of shots.
              $$@{1 - w / 100}(@{b1}\%) + @{w / 100}(@{b2}\%) = @{B}\%$$
          - title: Write Mia's rate in terms of her mix
            text: |
              If a fraction $w$ of her shots are long, her overall percent is
              $$@{a1}(1 - w) + @{a2}w = @{a1} - @{a1 - a2}w$$
          - title: Find where the two rates tie
            text: |
              Set $@{a1} - @{a1 - a2}w$ equal to @{B}, and solve.
              $$w = \frac{@{a1} - @{B}}{@{a1 - a2}} = @{u}$$
              Her rate falls as $w$ grows, so above @{pct(u)} she trails overall while leading on both kinds of shot.
        takeaway: A reversal needs a difference in mix large enough to outweigh the lead within the subgroups.
  - id: goodness-of-fit
    title: Goodness of Fit
    cards:
      - title: Observed against expected
        text: |
          A **goodness-of-fit test** asks whether counts agree with claimed proportions. Each **expected count** $E$ is the sample size times a claimed proportion, and it is compared with the observed count $O$.
          $$\chi^2 = \sum \frac{(O - E)^2}{E}$$
          A ratio of 3 to 1 means proportions of $3/4$ and $1/4$, so 80 seeds should split 60 and 20. If they split 54 and 26,
          $$\chi^2 = \frac{36}{60} + \frac{36}{20} = 2.4$$
      - title: Judging the statistic
        text: |
          Counts in $k$ categories must add to the sample size, so only $k - 1$ of them are free to vary. That is the number of **degrees of freedom** (df) when the claim fixes every proportion.

          Only a large $\chi^2$ counts against the claim. With 1 df, the critical value at the 0.05 level is 3.84, so a statistic of 2.4 does not reject it. The data are consistent with the claim, which is not the same as proving it.
      - title: When the test can be trusted
        text: |
          The data must be **counts** from a random sample, never percents or measurements. The observations must be independent, so each individual is counted once, in one category.

          The usual rule also asks that every **expected** count be at least 5. Observed counts may be smaller. If the last three categories expect 9, 3 and 1, you can collect more data or merge them into one that expects 13. The degrees of freedom then come from the categories that remain.
    problems:
      - id: four-doors
        title: Whether four doors are equally used
        skill: 3
        variants:
          - {O: [32, 18, 27, 23]}
          - {O: [50, 34, 41, 35]}
          - {O: [12, 26, 24, 18]}
        let:
          E: sum(O) / 4
          q: (O - E) .^ 2
        prompt: |
          In a random sample of visitors to a stadium, the numbers who use its four doors are @{O}. What is the chi-square statistic for testing that the doors are equally popular?
        number:
          answer: sum(q) / E
          decimals: 2
          slips:
            - value: sum(q ./ O)
              why: That divides each squared gap by the observed count. The divisor is the expected count.
            - value: sum(abs(O - E)) / E
              why: That adds the sizes of the gaps without squaring them.
        verify: near(answer, 4 * sum(O .^ 2) / sum(O) - sum(O))
        steps:
          - title: Find what equal popularity predicts
            text: |
              There are @{sum(O)} visitors, so each door expects $@{sum(O)}/4 = @{E}$.
          - title: Square each door's gap
            text: |
              Observed minus expected gives @{O - E}. These cancel, so square them before adding.
              $$@{q[1]} + @{q[2]} + @{q[3]} + @{q[4]} = @{sum(q)}$$
          - title: Scale by the expected count
            text: |
              Every door has the same expected count, so one division serves for all four.
              $$\chi^2 = \frac{@{sum(q)}}{@{E}} = @{fix(sum(q) / E, 2)}$$
        takeaway: A chi-square statistic adds squared gaps, each divided by the count that the claim predicts.
      - id: what-is-wrong-with-the-test
        title: Checking four tests of a menu
        skill: 4
        prompt: |
          A cafeteria wants a chi-square test of whether its five lunches are equally popular. All its samples of diners are random. Match each set of data to the verdict on it.
        match:
          - left: One choice each from 15 diners
            right: Expected counts too small
            why: Each lunch expects only 3 diners.
          - left: Twenty choices each from 10 diners
            right: Observations not independent
            why: One person's tastes are counted 20 times over.
          - left: The percent of 400 diners choosing each
            right: Must be turned into counts
            why: Percents add to 100, so the test would act as if there were 100 diners.
          - left: One choice each from 50, with 2 for soup
            right: Fine as it stands
            why: Each lunch expects 10 diners. A small observed count breaks no condition.
        steps:
          - title: Check that the numbers are counts of separate people
            text: |
              Percents hide the sample size. Repeated choices by 10 diners give 200 tallies, but not 200 independent ones.
          - title: Work out the expected counts for the rest
            text: |
              With five equally popular lunches, 15 diners give $15/5 = 3$ each, and 50 diners give $50/5 = 10$ each.
          - title: Apply the rule to the right numbers
            text: |
              The minimum of 5 is for expected counts. Finding only 2 where 10 were expected is evidence, not a flaw.
        takeaway: A chi-square test needs counts of independent individuals, with enough expected in every category.
      - id: enough-for-the-rarest
        title: A sample large enough for every type
        skill: 4
        variants:
          - {p: [45, 40, 11, 4]}
          - {p: [47, 41, 9, 3]}
          - {p: [38, 34, 21, 7]}
        prompt: |
          A lab will test whether blood types in a region follow these claimed percents.

          | O | A | B | AB |
          |---|---|---|---|
          | @{p[1]}% | @{p[2]}% | @{p[3]}% | @{p[4]}% |

          What is the smallest random sample for which every expected count is at least 5?
        number:
          answer: ceil(500 / p[4])
          slips:
            - value: '20'
              why: That gives 5 to each of four types only if the types are equally common.
            - value: ceil(500 / p[1])
              why: That is enough for the most common type, but the rarer types would expect fewer than 5.
        verify: min(answer * p) >= 500 and min((answer - 1) * p) < 500
        steps:
          - title: Find the category that sets the limit
            text: |
              Each expected count is the sample size times a claimed share. Type AB has the smallest share, so it is the last to reach 5.
          - title: Solve for the sample size
            text: |
              We need $@{p[4] / 100}n \ge 5$, and $n$ must be a whole number, so round any fraction up.
              $$n = \left\lceil \frac{5}{@{p[4] / 100}} \right\rceil = @{ceil(500 / p[4])}$$
          - title: Check one person fewer
            text: |
              Type AB would then expect $@{p[4] / 100}(@{ceil(500 / p[4]) - 1}) = @{round(p[4] * (ceil(500 / p[4]) - 1) / 100, 2)}$, which falls short.
        takeaway: The rarest category decides how large a sample a chi-square test needs.
      - id: snapdragon-ratio
        title: Testing a ratio of flower colors
        skill: 3
        kind: chain
        variants:
          - {O: [40, 52, 28]}
          - {O: [54, 68, 38]}
          - {O: [63, 96, 41]}
        let:
          N: sum(O)
          E: N * [1, 2, 1] / 4
          c: (O - E) .^ 2 ./ E
          X: sum(c)
          yes: 'X > 5.99 ? 1 : 0'
          W: sum((O - E) .^ 2 ./ O)
          U: sum((O - N / 3) .^ 2) / (N / 3)
        prompt: |
          A genetic model predicts red, pink and white snapdragons in the ratio 1 to 2 to 1. A cross gives @{O[1]} red, @{O[2]} pink and @{O[3]} white. At the 0.05 level, the critical values of $\chi^2$ are 3.84 for 1 df, 5.99 for 2 df and 7.81 for 3 df. What are the statistic and the decision about the model?
        choice:
          show: '$\chi^2 = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "do not reject"} it'
          right: {value: '[X, yes]'}
          wrong:
            - value: '[X, 1 - yes]'
              why: 'That compares with the value for @{yes == 1 ? 3 : 1} df. Three colors with a fixed total have 2 df.'
            - value: '[U, U > 5.99 ? 1 : 0]'
              why: That expects the three colors to be equally common. The model makes half of the plants pink.
            - value: '[W, W > 5.99 ? 1 : 0]'
              why: That puts the observed counts in the denominators, where the model's counts belong.
        verify: Y = (4 * O[1]^2 + 2 * O[2]^2 + 4 * O[3]^2) / sum(O) - sum(O); near(answer[1], Y) and (answer[2] == 1) == (exp(-Y / 2) < 0.05)
        steps:
          - title: Turn the ratio into expected counts
            text: |
              The ratio has $1 + 2 + 1 = 4$ parts, and there are @{N} plants. So the model expects @{E[1]} red, @{E[2]} pink and @{E[3]} white.
          - title: Add the three contributions
            text: |
              The gaps are @{O - E}. Each is squared and divided by its own expected count.
              $$\frac{@{(O[1] - E[1])^2}}{@{E[1]}} + \frac{@{(O[2] - E[2])^2}}{@{E[2]}} + \frac{@{(O[3] - E[3])^2}}{@{E[3]}} \approx @{fix(X, 2)}$$
          - title: Choose the critical value and decide
            text: |
              Three categories give $3 - 1 = 2$ df. @{yes == 1 ? "The statistic exceeds 5.99, so the counts are convincing evidence against the model." : "The statistic is under 5.99, so chance could plausibly explain the gaps, and the model stands."}
        takeaway: Turn a claimed ratio into proportions, and then into expected counts, before comparing.
      - id: merge-the-tail
        title: Degrees of freedom after merging
        skill: 4
        kind: chain
        variants:
          - {n: 100}
          - {n: 40}
          - {n: 20}
        let:
          E: n * [35, 28, 17, 10, 6, 3, 1] / 100
          T: n * [100, 65, 37, 20, 10, 4, 1] / 100
          K: count(filter(T, "x >= 5"))
        prompt: |
          A model, fixed in advance, gives these chances for the number of breakdowns in a week at a factory.

          | Breakdowns | Chance |
          |---|---|
          | 0 | 35% |
          | 1 | 28% |
          | 2 | 17% |
          | 3 | 10% |
          | 4 | 6% |
          | 5 | 3% |
          | 6 or more | 1% |

          It is tested on @{n} random weeks. The highest categories are merged into one, using as few as will make every expected count at least 5. How many degrees of freedom does the test have?
        number:
          answer: K - 1
          slips:
            - value: '6'
              why: That uses all seven of the original categories, but some of them expect fewer than 5 weeks.
            - value: K
              why: That is the number of categories left. Their counts must add to @{n}, which costs one degree of freedom.
        verify: pc = [35, 28, 17, 10, 6, 3, 1]; ok(j) = n * min(pc[j], 100 - sumOf(f(u) = pc[u], 1, j)) >= 500; answer == max(filter(1:6, ok))
        steps:
          - title: Find the expected counts
            text: |
              Multiplying each chance by @{n} weeks gives @{E}.
          - title: Merge from the top until the count is large enough
            text: |
              A category of "@{K} or more" would expect only @{T[K + 1]} weeks. Going one further, "@{K - 1} or more" expects @{T[K]}, and each category below it also expects at least 5.
          - title: Count what remains
            text: |
              There are now @{K} categories with a fixed total, so the test has $@{K} - 1 = @{K - 1}$ degrees of freedom.
        takeaway: Count degrees of freedom from the categories that are actually used in the statistic.
  - id: tests-of-association
    title: Tests of Association
    cards:
      - title: What no association would look like
        text: |
          Two categorical variables are **independent**, or not associated, if in the population every row has the same percents across the columns. Under that null hypothesis, a cell expects
          $$E = \frac{\text{row total} \times \text{column total}}{\text{grand total}}$$
          If 30 of 120 people are left-handed, a row of 40 artists expects $40(30)/120 = 10$ left-handers. The expected counts keep the same row and column totals as the data, and each row of them is a multiple of every other row.
      - title: The test
        text: |
          Add $(O - E)^2/E$ over every cell, leaving out the totals. A table with $r$ rows and $c$ columns has $(r - 1)(c - 1)$ degrees of freedom, and each expected count should be at least 5.

          Rows of 15, 5 and 5, 15 expect 10 in each cell, so
          $$\chi^2 = 4 \times \frac{5^2}{10} = 10$$
          With 1 df, that is far beyond the 0.05 critical value of 3.84.
      - title: What the result says
        text: |
          A significant result is evidence of some association in the population. It does not say that the association is strong, that every group differs from every other, or that one variable causes the other. To see where it lies, find the cells that contribute most to $\chi^2$, and note whether they are above or below expectation.

          A result that is not significant leaves the question open. A modest association can easily go undetected in a small sample.
    problems:
      - id: expected-from-totals
        title: An expected count from the margins
        skill: 5
        variants:
          - {N: 250, R: 90, C: 60, O: 30}
          - {N: 400, R: 150, C: 140, O: 41}
          - {N: 320, R: 80, C: 118, O: 36}
        prompt: |
          In a random sample of @{N} households, @{R} rent their home, @{C} have a dog, and @{O} do both. For a chi-square test of association between renting and having a dog, what is the expected count of renters with a dog?
        number:
          answer: R * C / N
          decimals: 1
          slips:
            - value: O
              why: That is the observed count. The expected count is what the totals would give with no association.
            - value: N / 4
              why: That makes all four cells equal. Independence needs equal percents in each row, not equal counts.
        verify: near(answer * (N - R - C + answer), (R - answer) * (C - answer))
        steps:
          - title: Find the overall rate of having a dog
            text: |
              Ignoring housing, @{C} of the @{N} households have one.
          - title: Give the renters that same rate
            text: |
              With no association, the @{R} renters would be just like everyone else.
              $$E = @{R} \times \frac{@{C}}{@{N}} = @{fix(R * C / N, 1)}$$
          - title: Set it beside the data
            text: |
              The sample has @{O} such households, which is @{O > R * C / N ? "more" : "fewer"} than expected. That count played no part in finding $E$.
        takeaway: Expected counts come from the totals alone, and they need not be whole numbers.
      - id: no-clear-association
        title: Reading a large p-value
        skill: 6
        prompt: |
          A random sample of 90 of a city's adults is classified by three age groups and three main sources of news. The conditions for a chi-square test are met, and it gives $\chi^2 = 4.9$ with 4 df and a p-value of 0.30. Which conclusion is justified at the 0.05 level?
        choice:
          right: The differences between the age groups could plausibly be chance
          wrong:
            - text: Age and news source are independent among the city's adults
              why: That accepts the null. With only 90 adults in nine cells, a real association could easily be missed.
            - text: Age and news source are associated, since 4.9 is more than 4
              why: The degrees of freedom are not a critical value. They are about the size of statistic that chance alone gives.
            - text: The age groups in the sample have identical percents for each source
              why: Identical percents would make every observed count equal its expected count, and the statistic would be 0.
        steps:
          - title: Say what the p-value measures
            text: |
              If age and news source were independent, about 30% of samples would give a statistic of 4.9 or more.
          - title: Make the decision
            text: |
              That is far above 0.05, so a table like this one is ordinary under independence, and the null is not rejected.
          - title: Limit the claim
            text: |
              The sample's percents do differ, but by no more than chance often produces. That is a lack of evidence for an association, not proof that there is none.
        takeaway: A large p-value says that chance could explain the table, not that the variables are independent.
      - id: complete-the-expected-table
        title: A missing expected count
        skill: 5
        kind: chain
        variants:
          - {a: 12, b: 18, c: 30}
          - {a: 20, b: 15, c: 48}
          - {a: 16, b: 40, c: 24}
        let:
          d: b * c / a
        prompt: |
          The table shows three of the four **expected** counts for a chi-square test of association.

          | | Member | Guest |
          |---|---|---|
          | Morning | @{a} | @{b} |
          | Evening | @{c} | ? |

          How many people were in the whole sample?
        number:
          answer: a + b + c + d
          slips:
            - value: d
              why: That is the missing cell. The sample size is the total of all four cells.
            - value: 2 * (b + c)
              why: That gives both rows the same difference between their cells. Independence gives them the same ratio.
        verify: near((a + b) * (a + c) / answer, a)
        steps:
          - title: Use what expected counts assume
            text: |
              They describe perfect independence, so one row is a multiple of the other. The Member column shows the multiplier.
              $$\frac{@{c}}{@{a}} = @{c / a}$$
          - title: Fill in the missing cell
            text: |
              The Guest column must grow by the same factor.
              $$@{c / a} \times @{b} = @{d}$$
          - title: Add up the table
            text: |
              Expected counts have the same total as the observed ones.
              $$@{a} + @{b} + @{c} + @{d} = @{a + b + c + d}$$
        takeaway: In a table of expected counts, the rows are in exact proportion to one another.
      - id: two-by-two-test
        title: A full test on a small table
        skill: 6
        kind: chain
        variants:
          - {a: 30, b: 30, c: 50, d: 90}
          - {a: 24, b: 16, c: 36, d: 74}
          - {a: 17, b: 63, c: 43, d: 77}
        let:
          N: a + b + c + d
          E: '[(a + b) * (a + c), (a + b) * (b + d), (c + d) * (a + c), (c + d) * (b + d)] / N'
          g: abs(a - E[1])
          q: g^2 ./ E
          X: sum(q)
          yes: 'X > 3.84 ? 1 : 0'
        prompt: |
          A random sample of office workers is classified by where they work and whether they report back pain.

          | | Pain | No pain |
          |---|---|---|
          | At home | @{a} | @{b} |
          | On site | @{c} | @{d} |

          The 0.05 critical value for 1 df is 3.84. With no continuity correction, what is the chi-square statistic, and is the association significant?
        choice:
          show: '$\chi^2 = @{fix(it[1], 2)}$, @{it[2] == 1 ? "significant" : "not significant"}'
          right: {value: '[X, yes]'}
          wrong:
            - value: '[X, 1 - yes]'
              why: That treats the statistic like a p-value. It is a statistic above the critical value that is significant.
            - value: '[q[1] + q[3], q[1] + q[3] > 3.84 ? 1 : 0]'
              why: That adds only the Pain column. The workers without pain contribute two more cells.
            - value: '[4 * q[1], 4 * q[1] > 3.84 ? 1 : 0]'
              why: That counts the first cell four times. The gaps are all the same size, but the expected counts differ.
        verify: Y = (a + b + c + d) * (a * d - b * c)^2 / ((a + b) * (c + d) * (a + c) * (b + d)); near(answer[1], Y) and (answer[2] == 1) == (normalCdf(sqrt(Y)) > 0.975)
        steps:
          - title: Find the counts that independence predicts
            text: |
              Overall, $@{a + c}/@{N} = @{pct((a + c) / N)}$ report pain. Apply that rate to the rows of @{a + b} and @{c + d} workers.

              | Expected | Pain | No pain |
              |---|---|---|
              | At home | @{E[1]} | @{E[2]} |
              | On site | @{E[3]} | @{E[4]} |
          - title: Compare them with the data
            text: |
              The totals are fixed, so every cell is off by the same amount, @{g}, and every squared gap is @{g^2}.
          - title: Add all four contributions
            text: |
              Each squared gap is divided by its own expected count.
              $$\frac{@{g^2}}{@{E[1]}} + \frac{@{g^2}}{@{E[2]}} + \frac{@{g^2}}{@{E[3]}} + \frac{@{g^2}}{@{E[4]}} \approx @{fix(X, 2)}$$
          - title: Compare with the critical value
            text: |
              @{yes == 1 ? "The statistic exceeds 3.84, so there is convincing evidence of an association. Workplaces were not assigned, so it does not show a cause." : "The statistic is just under 3.84, so at this level the evidence of an association is not convincing."}
        takeaway: In a two-by-two table all four gaps are the same size, but the cells that expect least contribute most.
      - id: where-the-association-lies
        title: Following up a significant table
        skill: 6
        kind: chain
        prompt: |
          A factory inspects a random sample of 800 parts.

          | Shift | Faulty | Sound |
          |---|---|---|
          | Day | 28 | 372 |
          | Evening | 24 | 276 |
          | Night | 20 | 80 |

          A test of association gives $\chi^2 = 17.1$ with 2 df and a p-value below 0.001. Which is the best reading of the result?
        choice:
          right: Fault rates differ, mainly through excess faults at night
          wrong:
            - text: Fault rates differ, mainly through excess faults by day
              why: The day shift has the most faults because it makes the most parts. Its 28 is below the 36 expected.
            - text: Each shift's fault rate differs from both of the others
              why: The test says only that the rates are not all equal. The day and evening rates, 7% and 8%, are very close.
            - text: Fault rates differ because tired workers make errors
              why: The table cannot show a cause. The night shift may also have different machines, materials or training.
        steps:
          - title: Find the faults that each shift should expect
            text: |
              The overall rate is $72/800 = 9\%$. Shifts of 400, 300 and 100 parts would then have 36, 27 and 9 faults.
          - title: See which cell drives the statistic
            text: |
              The day and evening faults contribute $64/36 \approx 1.8$ and $9/27 \approx 0.3$. The night faults contribute
              $$\frac{(20 - 9)^2}{9} \approx 13.4$$
          - title: State only what that supports
            text: |
              One cell supplies over three quarters of the 17.1, and its count is above expectation. The night shift has too many faults, for a reason that these data do not reveal.
        takeaway: After a significant chi-square test, the largest contributions show where the association lies.
