skills:
  - Fill in a one-way ANOVA table
  - Compare several means with an F statistic
  - Correct for many comparisons by Bonferroni's method
  - Detect an interaction in a table of means
  - Carry out a sign test on paired data
  - Find and use a rank sum for two small samples
lessons:
  - id: one-way-anova
    title: One-Way ANOVA
    cards:
      - title: Signal against noise
        text: |
          **Analysis of variance** (ANOVA) tests whether several populations have the same mean. Its $F$ statistic divides the variation **between** the group means by the variation **within** the groups.

          If the population means are equal, $F$ tends to be near 1. A value beyond the critical value is evidence that at least one mean differs, but it does not say which. The test assumes independent random samples or randomly assigned groups, with roughly normal values and similar spreads.
      - title: The ANOVA table
        text: |
          With $k$ groups and $N$ values in all, there are $k - 1$ degrees of freedom (df) between groups and $N - k$ within. The two **sums of squares** (SS) add to the total. Each **mean square** (MS) is its SS divided by its df, and $F$ is the ratio of the mean squares.

          For 3 groups of 5:

          | Source | SS | df | MS |
          |---|---|---|---|
          | Between | 40 | 2 | 20 |
          | Within | 60 | 12 | 5 |
          | Total | 100 | 14 | |

          So $F = 20/5 = 4$.
      - title: F from means and standard deviations
        text: |
          When every group has the same size $n$, the mean square between is $n$ times the sample variance of the group means. The mean square within is the average of the groups' variances.

          Three groups of 5 have means of 8, 10 and 12, and variances of 4, 5 and 6. The means have variance $(4 + 0 + 4)/2 = 4$, and the variances average 5.
          $$F = \frac{5 \times 4}{5} = 4$$
    problems:
      - id: fill-the-table
        title: Four gaps in an ANOVA table
        skill: 1
        variants:
          - {k: 4, n: 6, B: 90, T: 210}
          - {k: 3, n: 6, B: 56, T: 176}
        let:
          N: k * n
          W: T - B
          MB: B / (k - 1)
          MW: W / (N - k)
        prompt: |
          A baker compares @{k} kinds of flour by baking @{n} loaves with each and measuring their heights. In the one-way ANOVA, the sum of squares between groups is @{B} and the total sum of squares is @{T}. Match each entry of the table to its value.
        match:
          - left: Degrees of freedom within
            right: '@{N - k}'
            why: Each of the @{k} groups supplies @{n - 1}, one fewer than its size.
          - left: Mean square between
            right: '@{MB}'
            why: It shares the @{B} among the @{k - 1} degrees of freedom between groups.
          - left: Mean square within
            right: '@{MW}'
            why: It shares the remaining @{W} among @{N - k} degrees of freedom.
          - left: The $F$ statistic
            right: '@{MB / MW}'
            why: It is the mean square between divided by the mean square within.
        steps:
          - title: Count the degrees of freedom
            text: |
              There are @{k} groups and @{N} loaves, which gives $@{k} - 1 = @{k - 1}$ between and $@{N} - @{k} = @{N - k}$ within.
          - title: Find the missing sum of squares
            text: |
              Variation that is not between the flours is within them: $@{T} - @{B} = @{W}$.
          - title: Divide across each row, and then compare the rows
            text: |
              The mean squares are $@{B}/@{k - 1} = @{MB}$ and $@{W}/@{N - k} = @{MW}$.
              $$F = \frac{@{MB}}{@{MW}} = @{MB / MW}$$
        takeaway: In an ANOVA table, sums of squares and degrees of freedom add down the columns, and mean squares come from dividing across.
      - id: what-f-shows
        title: What a significant F allows
        skill: 2
        prompt: |
          Forty seedlings are randomly assigned to four kinds of lamp, 10 to each. A one-way ANOVA of their growth, with its conditions met, gives $F = 5.2$ and a p-value of 0.004. For which claim is this convincing evidence?
        choice:
          right: At least two of the lamps differ in true mean growth
          wrong:
            - text: All four of the lamps differ in true mean growth
              why: One lamp that stands apart from three identical ones is enough to give a large $F$.
            - text: Growth is more variable under some lamps than others
              why: Despite its name, ANOVA tests means. It assumes that the spreads are about equal.
            - text: The best lamp gives about 5.2 times the growth of the worst
              why: The statistic is a ratio of two mean squares, not a ratio of two group means.
        steps:
          - title: State the null hypothesis
            text: |
              It says that all four lamps give the same true mean growth.
          - title: Weigh the evidence
            text: |
              If that were so, only 0.4% of experiments would give an $F$ of 5.2 or more. The null is rejected.
          - title: Take the exact opposite of the null
            text: |
              The opposite of "all equal" is "not all equal", which is weaker than "all different". Finding which lamps differ takes follow-up comparisons.
        takeaway: A significant F says that the means are not all equal, without saying which ones differ.
      - id: rank-by-f
        title: Ranking four experiments by F
        skill: 2
        prompt: |
          Four experiments each compare three groups. Within an experiment, every group has the same size $n$ and the same standard deviation $s$. Given the three group means, order the experiments by their $F$ statistic, smallest first.
        order:
          - text: Means 10, 20, 30; $s = 20$; $n = 4$
            why: Its means are the farthest apart, but the noise is so large that $F$ is only 1.
          - text: Means 48, 50, 52; $s = 2$; $n = 4$
            why: Its means are one standard deviation apart, which gives an $F$ of 4.
          - text: Means 18, 20, 22; $s = 2$; $n = 8$
            why: The same spacing with twice the data doubles $F$ to 8.
          - text: Means 18, 20, 22; $s = 1$; $n = 4$
            why: Halving the standard deviation quarters the variance, which takes $F$ from 4 to 16.
        verify: F(m, s, n) = n * variance(m) / s^2; F([10, 20, 30], 20, 4) < F([48, 50, 52], 2, 4) and F([48, 50, 52], 2, 4) < F([18, 20, 22], 2, 8) and F([18, 20, 22], 2, 8) < F([18, 20, 22], 1, 4)
        steps:
          - title: Measure how spread out each set of means is
            text: |
              Means that are 10 apart have a sample variance of 100. Means that are 2 apart have a variance of 4, whether they center on 20 or on 50.
          - title: Bring in the group size and the noise
            text: |
              Multiply that variance by $n$, and divide by $s^2$.
              $$\begin{aligned} 4(100)/400 &= 1 \\ 4(4)/4 &= 4 \\ 8(4)/4 &= 8 \\ 4(4)/1 &= 16 \end{aligned}$$
          - title: Compare the two ways of gaining
            text: |
              Doubling the groups doubles $F$, but halving the standard deviation multiplies it by four, because the noise enters as a square.
        takeaway: The F statistic grows with the spacing of the means and the group size, and it falls with the variance within groups.
      - id: work-back-from-f
        title: Rebuilding a table from a report
        skill: 1
        kind: chain
        variants:
          - {k: 4, N: 28, F: 3.5, M: 12}
          - {k: 3, N: 33, F: 6.0, M: 5}
          - {k: 5, N: 40, F: 2.5, M: 8}
        let:
          B: F * M * (k - 1)
          W: M * (N - k)
        prompt: |
          A report on a one-way ANOVA of @{N} runners in @{k} training groups gives only $F = @{F}$ and a mean square within groups of @{M}. What was the total sum of squares?
        number:
          answer: B + W
          slips:
            - value: F * M + M
              why: That adds the mean squares. Each must be multiplied by its degrees of freedom before they can be added.
            - value: F * M * k + M * N
              why: That multiplies by the numbers of groups and runners. The degrees of freedom are @{k - 1} and @{N - k}.
        verify: near((answer / M - (N - k)) / (k - 1), F)
        steps:
          - title: Recover the other mean square
            text: |
              The statistic is the mean square between over the mean square within, so the first is $@{F} \times @{M} = @{F * M}$.
          - title: Find the degrees of freedom
            text: |
              There are $@{k} - 1 = @{k - 1}$ between the groups and $@{N} - @{k} = @{N - k}$ within them.
          - title: Turn each mean square back into a sum of squares
            text: |
              Undo the division by the degrees of freedom.
              $$\begin{aligned} @{F * M} \times @{k - 1} &= @{B} \\ @{M} \times @{N - k} &= @{W} \end{aligned}$$
          - title: Add the two sources
            text: |
              All variation is either between groups or within them, so the total is $@{B} + @{W} = @{B + W}$.
        takeaway: Sums of squares add to a total, but mean squares do not.
      - id: f-from-summaries
        title: An F test from group summaries
        skill: 2
        kind: chain
        variants:
          - {n: 6, m: [20, 23, 26], s: [4, 5, 3], c: 3.68}
          - {n: 10, m: [30, 32, 37], s: [5, 6, 4], c: 3.35}
          - {n: 8, m: [14, 15, 19], s: [3, 3, 4], c: 3.47}
        let:
          q: (m - mean(m)) .^ 2
          MB: n * sum(q) / 2
          MW: sum(s .^ 2) / 3
          F: MB / MW
        prompt: |
          Workers are randomly assigned to three sets of instructions, @{n} to each, and timed in minutes as they assemble a desk.

          | Set | Mean | SD |
          |---|---|---|
          | Video | @{m[1]} | @{s[1]} |
          | Pictures | @{m[2]} | @{s[2]} |
          | Text | @{m[3]} | @{s[3]} |

          The ANOVA conditions are met, and the 0.05 critical value is @{c}. What is $F$, and is it significant?
        choice:
          show: '$F = @{fix(it, 2)}$, @{it > c ? "significant" : "not significant"}'
          right: {value: F}
          wrong:
            - value: F / n
              why: That leaves out the group size. Means of @{n} workers vary less than individuals, so their variance is scaled up by @{n}.
            - value: MB / mean(s)
              why: That averages the standard deviations. The mean square within averages their squares.
            - value: 2 * F / 3
              why: That divides the variation between groups by 3. Three means have only 2 degrees of freedom.
        verify: u = 1:n; z = (u - mean(u)) / std(u); all = concat(m[1] + s[1] * z, m[2] + s[2] * z, m[3] + s[3] * z); inner = (n - 1) * (s * s); near(answer, ((3 * n - 1) * variance(all) - inner) / 2 / (inner / (3 * n - 3)))
        steps:
          - title: Measure the variation between the means
            text: |
              The groups are equal in size, so the overall mean is @{mean(m)} minutes. Square each mean's distance from it, divide by 2 df, and scale by the group size.
              $$@{n} \times \frac{@{q[1]} + @{q[2]} + @{q[3]}}{2} = @{MB}$$
          - title: Measure the variation within the groups
            text: |
              Each group's variance estimates the same noise, so average the three.
              $$\frac{@{s[1]^2} + @{s[2]^2} + @{s[3]^2}}{3} \approx @{fix(MW, 2)}$$
          - title: Take the ratio and decide
            text: |
              Equal population means would make this about 1.
              $$F = \frac{@{MB}}{@{fix(MW, 2)}} \approx @{fix(F, 2)}$$
              It is @{F > c ? "above" : "below"} @{c}, so there is @{F > c ? "convincing" : "no convincing"} evidence that the instructions affect the mean time.
        takeaway: With equal groups, F is the group size times the variance of the means, over the mean of the variances.
  - id: comparisons-and-interactions
    title: Many Comparisons and Two Factors
    cards:
      - title: More tests, more false alarms
        text: |
          Among $k$ groups there are $k(k - 1)/2$ pairs, and each test of a pair is another chance of a false alarm. The **Bonferroni correction** keeps the chance of any false alarm at or below $\alpha$ by running each of $m$ tests at the level $\alpha/m$.

          Equivalently, multiply each p-value by $m$, up to a limit of 1, and compare this **adjusted p-value** with $\alpha$. Three groups give 3 pairs, so a p-value of 0.02 becomes 0.06. Choose the comparisons before seeing the data.
      - title: When one effect depends on another
        text: |
          Two factors **interact** when the effect of one depends on the level of the other. Find the effect within each level, and compare the two differences.

          Here, water adds 2 cm to mean growth in the shade but 8 cm in the sun, so water and light interact. With no interaction the two differences would be equal, and the lines would be parallel. In real data, a two-way ANOVA tests whether the mismatch is more than chance.
        figures:
          - alt: In the shade, mean growth goes from 4 cm when dry to 6 cm when watered. In the sun, it goes from 6 cm to 14 cm.
            plot: |
              categories "Dry" "Watered"
              y 0..16 "Growth (cm)" step=4
              axes height=120
              line 1,6 2,14 "Sun"
              line 1,4 2,6 "Shade" dashed
      - title: Main effects are averages
        text: |
          A factor's **main effect** is its effect averaged over the levels of the other factor. In a table of means, compare the row averages for one factor and the column averages for the other.

          | | Dry | Watered | Average |
          |---|---|---|---|
          | Shade | 4 | 6 | 5 |
          | Sun | 6 | 14 | 10 |

          The main effect of sun is $10 - 5 = 5$ cm. When factors interact, such an average can mislead, and opposite effects can even cancel to zero.
    problems:
      - id: level-for-each-pair
        title: A level for every pair of brands
        skill: 3
        variants:
          - {k: 5, a: 0.05}
          - {k: 4, a: 0.05}
          - {k: 6, a: 0.10}
        let:
          m: k * (k - 1) / 2
        prompt: |
          A lab will compare the mean lifetimes of every pair among @{k} brands of light bulb. It wants the chance of any Type I error to be at most @{a}. With the Bonferroni correction, what significance level should each comparison use?
        number:
          answer: a / m
          decimals: 4
          slips:
            - value: a / k
              why: That divides by the number of brands. The risk comes from the number of tests, which is @{m}.
            - value: a / (2 * m)
              why: That counts each pair twice. Comparing A with B is the same test as comparing B with A.
        verify: near(sumOf(f(j) = (k - j) * answer, 1, k), a)
        steps:
          - title: Count the comparisons
            text: |
              Each of the @{k} brands meets @{k - 1} others, and that counts every pair twice.
              $$\frac{@{k} \times @{k - 1}}{2} = @{m}$$
          - title: Share the risk among them
            text: |
              The chance of at least one false alarm cannot exceed the sum of the separate chances, so make those add to @{a}.
              $$\frac{@{a}}{@{m}} \approx @{fix(a / m, 4)}$$
          - title: See what the correction prevents
            text: |
              If all the brands were alike and each test used @{a}, the lab would average $@{m} \times @{a} = @{round(m * a, 2)}$ false alarms per study. The stricter level cuts that average to @{a}.
        takeaway: Bonferroni divides the significance level by the number of tests, not by the number of groups.
      - id: cell-without-interaction
        title: The mean that makes two effects add
        skill: 4
        variants:
          - {a: 20, b: 26, c: 30}
          - {a: 24, b: 30, c: 28}
          - {a: 25, b: 35, c: 40}
        prompt: |
          The table shows mean tomato yields, in kilograms per bed, for two factors.

          | | No compost | Compost |
          |---|---|---|
          | Outdoors | @{a} | @{b} |
          | Greenhouse | @{c} | ? |

          What value of the missing mean would show no interaction between location and compost?
        number:
          answer: c + b - a
          unit: kg
          slips:
            - value: c * b / a
              why: That gives compost the same percent gain in both places. In ANOVA, no interaction means the same gain in kilograms.
            - value: c
              why: That gives compost no effect in the greenhouse although it has one outdoors, which is an interaction.
        verify: near(answer - b, c - a)
        steps:
          - title: Find the effect of compost where it is known
            text: |
              Outdoors, compost adds $@{b} - @{a} = @{b - a}$ kg.
          - title: Carry that effect to the other row
            text: |
              With no interaction, compost adds the same amount in the greenhouse.
              $$@{c} + @{b - a} = @{c + b - a}\ \text{kg}$$
          - title: Check down the columns
            text: |
              The greenhouse then adds $@{c} - @{a} = @{c - a}$ kg without compost and $@{c + b - a} - @{b} = @{c - a}$ kg with it, so its effect is constant too.
        takeaway: With no interaction, a factor adds the same amount at every level of the other factor.
      - id: pairs-that-survive
        title: Which differences survive a correction
        skill: 3
        variants:
          - {P: [0.617, 0.011, 0.001, 0.040, 0.005, 0.453]}
          - {P: [0.582, 0.368, 0.002, 0.726, 0.011, 0.028]}
          - {P: [0.689, 0.230, 0.011, 0.424, 0.032, 0.177]}
        let:
          K: count(filter(P, "x <= 0.05 / 6"))
        prompt: |
          Four diets are compared two at a time. The table gives the unadjusted p-values.

          | Pair | P-value |
          |---|---|
          | A and B | @{fix(P[1], 3)} |
          | A and C | @{fix(P[2], 3)} |
          | A and D | @{fix(P[3], 3)} |
          | B and C | @{fix(P[4], 3)} |
          | B and D | @{fix(P[5], 3)} |
          | C and D | @{fix(P[6], 3)} |

          How many pairs differ significantly after a Bonferroni correction with an overall level of 0.05?
        number:
          answer: K
          slips:
            - value: count(filter(P, "x <= 0.05"))
              why: That tests each pair at 0.05, which lets the overall chance of a false alarm climb well above 0.05.
            - value: count(filter(P, "x <= 0.05 / 4"))
              why: That divides 0.05 by the four diets. There are six tests.
        verify: answer == countOf(f(j) = count(P) * P[j] <= 0.05, 1, 6)
        steps:
          - title: Find the level for a single test
            text: |
              The table holds six tests, and they must share the 0.05.
              $$\frac{0.05}{6} \approx 0.0083$$
          - title: Hold each p-value against it
            text: |
              From the smallest, the p-values are @{sort(P)}. @{K == 0 ? "None is" : K == 1 ? "Only the first is" : "Only the first two are"} below 0.0083.
          - title: Check the nearest miss another way
            text: |
              The p-value of 0.011 looks small, but its adjusted value is $6(0.011) = 0.066$, which is above 0.05.
        takeaway: A p-value that would be significant alone may not be when it is one of many.
      - id: read-the-effects
        title: Effects in a table of four means
        skill: 4
        kind: chain
        variants:
          - {a: 80, b: 60, c: 60, d: 80, key: only}
          - {a: 60, b: 70, c: 75, d: 85, key: mains}
          - {a: 60, b: 64, c: 66, d: 86, key: all}
          - {a: 70, b: 60, c: 70, d: 80, key: one}
        prompt: |
          A bakery tries two recipes in two ovens. The table gives the mean taste scores. Treat them as exact population means.

          | | Gas | Electric |
          |---|---|---|
          | Recipe 1 | @{a} | @{b} |
          | Recipe 2 | @{c} | @{d} |

          Which effects are present?
        choice:
          pick: key
          options:
            - id: mains
              text: Two main effects, and no interaction
              why: No interaction needs the oven to have the same effect on both recipes, but the changes are $@{b - a}$ and $@{d - c}$.
            - id: all
              text: Two main effects, and an interaction
              why: '@{key == "mains" ? "Two factors can both matter without interacting. The electric oven adds 10 points to either recipe." : "The oven matters for each recipe, but its two effects cancel, so it has no main effect."}'
            - id: one
              text: One main effect, and an interaction
              why: 'The recipe averages differ by @{abs(c + d - a - b) / 2} and the oven averages by @{abs(b + d - a - c) / 2}, so @{key == "only" ? "neither factor has a main effect" : "both factors have main effects"}.'
            - id: only
              text: No main effects, but an interaction
              why: The recipes average @{(a + b) / 2} and @{(c + d) / 2}, so recipe does have a main effect.
        verify: 'w = [[1, 1, -1, -1], [1, -1, 1, -1], [1, -1, -1, 1]] * [a, b, c, d]; M = abs(sign(w[1])) + abs(sign(w[2])); answer == (w[3] == 0 ? "mains" : M == 2 ? "all" : M == 1 ? "one" : "only")'
        steps:
          - title: Average across each row
            text: |
              Over both ovens, recipe 1 averages @{(a + b) / 2} and recipe 2 averages @{(c + d) / 2}. So recipe has @{a + b == c + d ? "no" : "a"} main effect.
          - title: Average down each column
            text: |
              Over both recipes, gas averages @{(a + c) / 2} and electric averages @{(b + d) / 2}. So the oven has @{a + c == b + d ? "no" : "a"} main effect.
          - title: Compare the oven's effect on the two recipes
            text: |
              Electric minus gas is $@{b} - @{a} = @{b - a}$ for recipe 1 and $@{d} - @{c} = @{d - c}$ for recipe 2. @{b - a == d - c ? "These are equal, so there is no interaction." : "These differ, so the factors interact."}
        takeaway: Main effects compare averages and an interaction compares differences, so either can occur without the other.
      - id: planned-comparisons
        title: Correcting for the planned tests only
        skill: 3
        kind: chain
        variants:
          - {k: 6, P: 0.12}
          - {k: 5, P: 0.09}
          - {k: 8, P: 0.28}
        let:
          m: k * (k - 1) / 2
          raw: round(P / m, 8)
          A: round(raw * (k - 1), 8)
        prompt: |
          A trial has @{k} groups: a placebo and @{k - 1} drugs. Its plan, written in advance, was to compare each drug with the placebo and nothing else. By mistake, the software corrected for all possible pairs of groups, and gave one drug a Bonferroni-adjusted p-value of @{P} against the placebo. What is that drug's Bonferroni-adjusted p-value under the plan?
        number:
          answer: A
          slips:
            - value: raw
              why: That is the unadjusted p-value. The plan still has @{k - 1} tests to correct for.
            - value: raw * k
              why: That multiplies by the @{k} groups. The placebo is not compared with itself, so there are @{k - 1} tests.
        verify: near(answer / (k - 1) * combinations(k, 2), P)
        steps:
          - title: Count the tests that the software allowed for
            text: |
              It included every pair, even one drug against another.
              $$\frac{@{k} \times @{k - 1}}{2} = @{m}$$
          - title: Undo its adjustment
            text: |
              An adjusted p-value is the original times the number of tests.
              $$\frac{@{P}}{@{m}} = @{raw}$$
          - title: Adjust for the planned tests
            text: |
              The plan has one test for each of the @{k - 1} drugs.
              $$@{k - 1} \times @{raw} = @{A}$$
              This is @{A <= 0.05 ? "now below" : "still above"} 0.05. The smaller correction is fair only because the plan came before the data.
        takeaway: Planning fewer comparisons in advance makes the correction milder and leaves more power.
  - id: sign-and-rank-tests
    title: Sign and Rank Tests
    cards:
      - title: The sign test
        text: |
          Small samples with outliers do not suit a t test. For paired data, the **sign test** keeps only the direction of each difference. Drop any zeros. Under the null, each of the $n$ remaining signs is like a fair coin toss, so exactly $k$ minus signs have probability
          $$\binom{n}{k} \div 2^n$$
          Here $\binom{n}{k}$ counts the ways to choose $k$ of $n$. It is 1, $n$ and $n(n - 1)/2$ for $k$ of 0, 1 and 2.

          One minus among 6 signs has a one-sided p-value of $(1 + 6)/64 \approx 0.11$. Double it for a two-sided test.
      - title: Replace values with ranks
        text: |
          For two independent samples, the **Wilcoxon rank-sum test** sorts all the values together and ranks them from 1 for the smallest. Tied values share the average of their ranks. The statistic $W$ is the sum of one group's ranks.

          If group A is 3, 8 and group B is 8, 10, 50, the ranks in order are 1, 2.5, 2.5, 4 and 5. So A has $W = 3.5$. The 50 counts only as the largest value, however large it is.
      - title: An exact p-value from ranks
        text: |
          If both groups come from the same distribution and there are no ties, every set of ranks is equally likely to be group A's. The p-value is the share of those sets whose sum is at least as extreme as the one observed.

          Two values among five can hold $\binom{5}{2} = 10$ sets of ranks. Only the sets 1, 2 and 1, 3 have a sum of 4 or less. So $W = 4$ has a one-sided p-value of $2/10 = 0.2$.
    problems:
      - id: rank-sum-with-a-tie
        title: A rank sum for two kinds of trap
        skill: 6
        variants:
          - {A: [19, 12, 24, 15], B: [26, 15, 33, 21, 28], tie: 15}
          - {A: [34, 22, 41, 30], B: [25, 37, 18, 30, 20], tie: 30}
          - {A: [17, 23, 9, 14], B: [20, 11, 29, 13, 23], tie: 23}
        let:
          all: sort(concat(A, B))
          R: map(A, f(u) = count(filter(all, g(w) = w < u)) + (count(filter(all, h(w) = w == u)) + 1) / 2)
          pos: count(filter(all, g(w) = w < tie)) + 1
        prompt: |
          Two kinds of trap catch these numbers of moths.

          Kind A: @{A}

          Kind B: @{B}

          For a rank-sum test, the smallest count has rank 1, and tied counts share the average of their ranks. What is the sum of the ranks for kind A?
        number:
          answer: sum(R)
          slips:
            - value: 45 - sum(R)
              why: That is the rank sum for kind B.
            - value: sum(R) - 0.5
              why: That gives A's @{tie} the lower of the two tied ranks. Both counts of @{tie} get @{pos + 0.5}.
            - value: '10'
              why: That ranks kind A by itself, which always gives 1 to 4. Both kinds must be ranked together.
        verify: near(answer, 10 + sumOf(f(j) = sum((sign(A[j] - B) + 1) / 2), 1, 4))
        steps:
          - title: Sort both samples into one list
            text: |
              Ranks compare each trap with all the others: @{all}.
          - title: Settle the tie
            text: |
              The two counts of @{tie} fill places @{pos} and @{pos + 1}. Neither has a claim to be lower, so each gets @{pos + 0.5}.
          - title: Add the ranks that belong to A
            text: |
              Its counts of @{A} have these ranks, in that order.
              $$@{R[1]} + @{R[2]} + @{R[3]} + @{R[4]} = @{sum(R)}$$
              The average rank is 5, so four traps would total about 20 if the kinds were alike.
        takeaway: Rank both samples together, average any tied ranks, and add up one group's share.
      - id: outlier-and-ranks
        title: A correction to one claim
        skill: 6
        prompt: |
          Insurance claims, in thousands of dollars, are 4, 9, 12 and 20 in region A, and 2, 3, 6 and 15 in region B. An analyst ranks all eight from the smallest. She then learns that the 12 should have been 120. What does the correction do to region A's rank sum?
        choice:
          right: It rises by 1
          wrong:
            - text: It stays the same
              why: That would be true if the order were unchanged, but the corrected claim passes region B's 15.
            - text: It rises by 2
              why: The corrected claim does go from rank 6 to rank 8, but it pushes region A's own 20 down from 8 to 7.
            - text: It rises by 108
              why: That is the change in the total of the claims. A rank sum uses only their order.
        steps:
          - title: Rank the claims as first recorded
            text: |
              The order is 2, 3, 4, 6, 9, 12, 15, 20. Region A has
              $$3 + 5 + 6 + 8 = 22$$
          - title: Rank them after the correction
            text: |
              The order is now 2, 3, 4, 6, 9, 15, 20, 120. Region A has
              $$3 + 5 + 7 + 8 = 23$$
          - title: See why the change is so small
            text: |
              The claim passed just one value from the other region, so the sum gains 1. Region A's mean, by contrast, more than triples.
        takeaway: A rank sum changes only when a value passes one from the other group, so outliers have little pull on it.
      - id: sign-test-from-counts
        title: A sign test for a new pillow
        skill: 5
        variants:
          - {up: 8, same: 2}
          - {up: 10, same: 3}
          - {up: 7, same: 4}
        let:
          n: up + 2
          C: n * (n - 1) / 2
          P: (1 + n + C) / 2^n
        prompt: |
          Volunteers try a new pillow and their old one in random order. Of them, @{up} sleep better on the new one, 2 sleep worse and @{same} notice no difference. Dropping the ties, what is the exact one-sided p-value of a sign test for the claim that the new pillow is better?
        number:
          answer: P
          decimals: 3
          slips:
            - value: C / 2^n
              why: That is the chance of exactly 2 sleeping worse. Having 1 or 0 would be even stronger evidence, so those count too.
            - value: 2 * P
              why: That is the two-sided p-value. The claim names a direction.
            - value: binomialCdf(2, n + same, 0.5)
              why: That counts the ties as if they favored the new pillow. They favor neither, so they are dropped.
        verify: near(answer, sumOf(f(k) = binomialPmf(k, up + 2, 0.5), up, up + 2))
        steps:
          - title: Keep the people who show a direction
            text: |
              That leaves $@{up} + 2 = @{n}$ signs. If the pillows are alike, all $2^@{n} = @{2^n}$ patterns of better and worse are equally likely.
          - title: Count the patterns at least as favorable
            text: |
              One pattern has nobody worse, and @{n} have one person worse. The number with two worse is
              $$\frac{@{n} \times @{n - 1}}{2} = @{C}$$
          - title: Find their share of all the patterns
            text: |
              This is how often chance alone would make the new pillow look at least this good.
              $$\frac{1 + @{n} + @{C}}{@{2^n}} \approx @{fix(P, 3)}$$
        takeaway: A sign test drops the ties and treats the remaining signs as tosses of a fair coin.
      - id: sign-test-from-differences
        title: A sign test with one wild change
        skill: 5
        kind: chain
        variants:
          - {d: [3, 5, 0, 2, -14, 4, 1, 6, 2, 3]}
          - {d: [-2, 0, -4, 12, -1, -3, 0, -5, -2, -1]}
          - {d: [-4, -2, -6, 15, -1, -3, -5, -2, -7, 0, -3]}
        let:
          up: count(filter(d, "x > 0"))
          down: count(filter(d, "x < 0"))
          n: up + down
          Z: count(d) - n
          P: 2 * (1 + n) / 2^n
        prompt: |
          After moving to a new shift, @{count(d)} workers report these changes in their monthly number of headaches: @{d}. A two-sided sign test, with zeros dropped, asks whether increases and decreases are equally likely. What are its exact p-value and its decision at $\alpha = 0.05$?
        choice:
          show: '@{fix(it, 3)}, so @{it <= 0.05 ? "reject" : "fail to reject"} $H_0$'
          right: {value: P}
          wrong:
            - value: P / 2
              why: That is one tail only. An equally lopsided split in the other direction counts too.
            - value: 2 * binomialCdf(1 + Z, count(d), 0.5)
              why: That counts a change of zero as going against the trend. It has no direction, so it is left out.
            - value: 2 / 2^n
              why: That is the chance that all @{n} signs agree. The observed split, with one exception, must be counted as well.
        verify: s = sign(d); m = sum(abs(s)); near(answer, sumOf(f(k) = (abs(2 * k - m) >= abs(sum(s))) * binomialPmf(k, m, 0.5), 0, m))
        steps:
          - title: Reduce the changes to signs
            text: |
              The list has @{plural(up, "increase")}, @{plural(down, "decrease")} and @{plural(Z, "zero")}, so $n = @{n}$. The one change against the trend is the largest, but it counts as a single sign.
          - title: Find one tail
            text: |
              Of the $2^@{n} = @{2^n}$ equally likely patterns, 1 has no @{up > down ? "decrease" : "increase"} and @{n} have exactly one.
          - title: Include the opposite tail and decide
            text: |
              The test is two-sided, so the mirror images of those patterns count too.
              $$\frac{2(1 + @{n})}{@{2^n}} \approx @{fix(P, 3)}$$
              @{P <= 0.05 ? "This is below 0.05, so there is convincing evidence that one direction is more common." : "This is above 0.05, so with so few signs the evidence is not convincing."}
        takeaway: A sign test ignores the sizes of the changes, so one wild value cannot outweigh a consistent direction.
      - id: exact-rank-sum
        title: An exact p-value from eight times
        skill: 6
        kind: chain
        variants:
          - {A: [11, 14, 19], B: [17, 22, 25, 31, 48], sets: '(1, 2, 3) and (1, 2, 4)', K: 2, same: 1}
          - {A: [9, 15, 16], B: [13, 20, 24, 27, 55], sets: '(1, 2, 3), (1, 2, 4), (1, 2, 5) and (1, 3, 4)', K: 4, same: 2}
          - {A: [12, 18, 23], B: [16, 21, 26, 34, 60], sets: '(1, 2, 3), (1, 2, 4), (1, 2, 5), (1, 2, 6), (1, 3, 4), (1, 3, 5) and (2, 3, 4)', K: 7, same: 3}
        let:
          all: sort(concat(A, B))
          R: map(A, f(u) = count(filter(all, g(w) = w <= u)))
        prompt: |
          Three of eight volunteers are chosen at random to get a hint for a puzzle. These are the solving times, in minutes.

          With the hint: @{A}

          Without it: @{B}

          What is the exact one-sided p-value of a rank-sum test for the claim that the hint shortens the time?
        number:
          answer: K / 56
          decimals: 3
          slips:
            - value: same / 56
              why: That counts only rank sums of exactly @{sum(R)}. Smaller sums favor the hint even more, so they count too.
            - value: 2 * K / 56
              why: That adds the opposite tail, but only short times support the claim.
            - value: K / 336
              why: That divides unordered sets of ranks by the 336 ordered ways to pick three people. There are 56 sets.
        run:
          python: |
            from itertools import combinations
            a, b = @{A}, @{B}
            def slower(group):
                return sum(x > y for x in group for y in a + b if y not in group)
            splits = list(combinations(a + b, 3))
            print(sum(slower(g) <= slower(a) for g in splits) / len(splits))
        steps:
          - title: Find the hint group's rank sum
            text: |
              In order, the times are @{all}. Counting from the fastest, the hint group has
              $$W = @{R[1]} + @{R[2]} + @{R[3]} = @{sum(R)}$$
          - title: Count the sets of ranks that chance could give
            text: |
              If the hint does nothing, the group is equally likely to hold any three of the eight ranks.
              $$\binom{8}{3} = \frac{8 \times 7 \times 6}{3 \times 2 \times 1} = 56$$
          - title: List the sets that are at least as extreme
            text: |
              Short times mean small ranks. The sets with a sum of @{sum(R)} or less are @{sets}.
          - title: Take their share
            text: |
              That makes @{K} of the 56 equally likely sets.
              $$\frac{@{K}}{56} \approx @{fix(K / 56, 3)}$$
        takeaway: An exact rank-sum p-value is the share of all possible sets of ranks that are at least as extreme as the observed one.
