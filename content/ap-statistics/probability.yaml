skills:
  - Judge association from joint, marginal and conditional relative frequencies
  - Design a simulation and estimate a probability from it
  - Find probabilities from a sample space and by complements
  - Use the addition rule for overlapping and mutually exclusive events
  - Find conditional probabilities with tables and trees
  - Test for independence and use the multiplication rule
lessons:
  - id: tables-and-simulation
    title: Two-Way Tables and Simulation
    cards:
      - title: Three kinds of relative frequency
        text: |
          | | Tea | Coffee | Total |
          |---|---|---|---|
          | Day shift | 24 | 36 | 60 |
          | Night shift | 8 | 32 | 40 |
          | Total | 32 | 68 | 100 |

          A **joint** relative frequency divides one cell by the grand total: 8 of 100 work nights and drink tea.

          A **marginal** one divides a row or column total by the grand total: 32 of 100 drink tea.

          A **conditional** one stays inside one row or column: 8 of the 40 night workers drink tea.
      - title: Association compares conditionals
        text: |
          Two categorical variables are **associated** if the conditional distribution of one changes with the value of the other. If 40% of day workers but only 20% of night workers drink tea, shift and drink are associated.

          With no association, every group has the same percents, whatever its size. In a **segmented bar chart**, each group gets a bar of height 100%, and no association means that the bars are divided identically. Association alone does not show that one variable causes the other.
      - title: Imitate chance and count
        text: |
          A probability is a long-run relative frequency, so a **simulation** can estimate it. Match random numbers to outcomes in the right proportions, define one trial, and find the share of many trials in which the event happens.

          For a player who makes 70% of her shots, let the seven digits 0 to 6 be a basket. Three digits imitate three shots. If all three are baskets in 68 of 200 trials, the estimate is $68/200 = 0.34$. When numbers label individuals who cannot be chosen twice, skip repeats within a trial.
    problems:
      - id: four-frequencies
        title: Four shares from one table
        skill: 1
        variants:
          - {a: 48, b: 32, c: 12, d: 108}
          - {a: 90, b: 60, c: 35, d: 65}
        let:
          N: a + b + c + d
        prompt: |
          A cinema classified @{N} customers by age group and by how they bought their tickets.

          | | App | Counter | Total |
          |---|---|---|---|
          | Teen | @{a} | @{b} | @{a + b} |
          | Adult | @{c} | @{d} | @{c + d} |
          | Total | @{a + c} | @{b + d} | @{N} |

          Match each share to its value.
        match:
          - left: Teen app users, out of everyone
            right: '@{fix(a / N, 2)}'
            why: This joint share divides one cell by all @{N} customers.
          - left: App users, out of everyone
            right: '@{fix((a + c) / N, 2)}'
            why: This marginal share uses the whole App column.
          - left: App users, out of the teens
            right: '@{fix(a / (a + b), 2)}'
            why: This conditional share looks only at the @{a + b} teens.
          - left: Teens, out of the app users
            right: '@{fix(a / (a + c), 2)}'
            why: This conditional share looks only at the @{a + c} app users.
        steps:
          - title: Start with the shares of the whole table
            text: |
              "Out of everyone" makes @{N} the denominator. The single cell gives $@{a}/@{N} = @{fix(a / N, 2)}$, and the App column gives $@{a + c}/@{N} = @{fix((a + c) / N, 2)}$.
          - title: Restrict to a row
            text: |
              Among the teens, adults play no part: $@{a}/@{a + b} = @{fix(a / (a + b), 2)}$.
          - title: Restrict to a column
            text: |
              Among the app users, the same @{a} people are a share of a different total: $@{a}/@{a + c} = @{fix(a / (a + c), 2)}$.
        takeaway: The group named after "out of" or "among" is the denominator.
      - id: digits-by-hand
        title: A simulation with random digits
        skill: 2
        variants:
          - {top: 2, hits: [1, 2, 3, 0, 3, 0, 2, 1, 3, 0]}
          - {top: 3, hits: [2, 2, 3, 1, 3, 1, 3, 1, 4, 0]}
          - {top: 4, hits: [3, 2, 3, 2, 3, 2, 3, 1, 5, 1]}
        let:
          k: count(filter(hits, "x >= 2"))
        prompt: |
          A ferry is late on @{10 * (top + 1)}% of days, independently. To simulate a five-day week, let the digits 0 through @{top} stand for a late day. Each group below is one trial.

          ```text
          48193 75620 90217 36854 12079
          68345 50931 27786 03142 89564
          ```

          From these ten trials, estimate the probability that the ferry is late on at least two days of a week.
        number:
          answer: k / 10
          slips:
            - value: count(filter(hits, "x == 2")) / 10
              why: That counts only weeks with exactly two late days. "At least two" also includes three or more.
            - value: count(filter(hits, "x > 2")) / 10
              why: That leaves out the weeks with exactly two late days.
        run:
          python: |
            weeks = "48193 75620 90217 36854 12079 68345 50931 27786 03142 89564".split()
            print(sum(int(sorted(w)[1]) <= @{top} for w in weeks) / 10)
        steps:
          - title: Count the late days in each trial
            text: |
              In each group, count the digits from 0 through @{top}. Reading across the rows gives @{hits}.
          - title: Count the trials in which the event occurs
            text: |
              A week counts once if it has two or more late days. That is so for @{k} of the weeks.
          - title: Divide by the number of trials
            text: |
              A trial is a week, not a day, so the estimate is $@{k}/10 = @{k / 10}$. Many more trials would be needed to trust it.
        takeaway: A simulated probability is the share of whole trials in which the event happens.
      - id: design-a-simulation
        title: Simulating a prize drawing
        skill: 2
        prompt: |
          A club has 10 members, 3 of whom are officers. Two different members are drawn at random for a trip, and both are officers. A member wants to estimate how likely that is by chance. Which describes one correct trial of a simulation with the random digits 0 to 9?
        choice:
          right: Let 0–2 be officers, and read two digits, skipping a repeat
          wrong:
            - text: Let 0–2 be officers, and read two digits, allowing any repeat
              why: A repeated digit would send the same member twice. The real drawing is without replacement.
            - text: Let 0–3 be officers, and read two digits, skipping a repeat
              why: The digits 0, 1, 2 and 3 make four officers, not three.
            - text: Let 0–2 be officers, and read digits until two officers appear
              why: Every such trial ends with two officers. It measures a waiting time, not the result of drawing two names.
        steps:
          - title: Give each member one label
            text: |
              Ten digits match ten members. Zero counts as a digit, so the three officers are 0, 1 and 2.
          - title: Copy the rule of the real drawing
            text: |
              Exactly two members go, and they must be different people. So a trial reads two digits and passes over a repeat of the first.
          - title: Say what to record
            text: |
              Note whether both digits are officers. Over many trials, the share that are will settle near
              $$\frac{3}{10} \times \frac{2}{9} \approx 0.067$$
        takeaway: A simulation must copy both the probabilities and the replacement rule of the real process.
      - id: segmented-renewals
        title: Reading a segmented bar chart
        skill: 1
        prompt: |
          A gym sorted all of last year's members by the plan that they chose and by whether they renewed. Which conclusion follows from the segmented bar chart?
        figures:
          - alt: Three bars of height 100%. The renewed segment is 40% for Basic, 60% for Plus and 80% for Elite. The rest of each bar left.
            plot: |
              categories "Basic" "Plus" "Elite" title="Plan"
              y 0..100 "Percent of plan" step=20
              axes stacked
              bars 40 60 80 "Renewed"
              bars 60 40 20 "Left"
        choice:
          right: Plan and renewal are associated among these members
          wrong:
            - text: Twice as many Elite members as Basic members renewed
              why: The Elite rate is twice the Basic rate, but the chart hides how many members each plan had.
            - text: Exactly 60% of all the gym's members renewed
              why: That averages the three rates equally. The overall rate depends on the sizes of the plans.
            - text: Of all the members who renewed, 80% had the Elite plan
              why: That reverses the condition. The chart says that 80% of Elite members renewed.
        steps:
          - title: Identify the total behind each bar
            text: |
              Each bar is 100% of one plan, so it shows the distribution of renewal conditional on that plan.
          - title: Compare the conditional distributions
            text: |
              The renewal rates are 40%, 60% and 80%. Knowing a member's plan changes how likely renewal is, which is what association means.
          - title: Test the other claims with possible sizes
            text: |
              With 1,000 Basic, 100 Plus and 100 Elite members, the renewals would be 400, 60 and 80. The chart would look the same, yet only 45% would have renewed, most of them Basic.
        takeaway: Segmented bars reveal association, but they hide group sizes and cannot be read in reverse.
      - id: no-association-cell
        title: The count that removes an association
        skill: 1
        kind: chain
        variants:
          - {a: 18, b: 42, c: 30, T: 250}
          - {a: 24, b: 36, c: 60, T: 400}
          - {a: 40, b: 16, c: 24, T: 260}
        let:
          r: a + b + c
          n: T - r
        prompt: |
          A vet asked the owners of @{T} pets, each a cat or a dog, what kind of food the pet eats. The counts for the cats are shown.

          | Food | Cats |
          |---|---|
          | Dry only | @{a} |
          | Wet only | @{b} |
          | Both | @{c} |

          In these data there is no association at all between kind of pet and kind of food. How many of the dogs eat dry food only?
        choice:
          show: '@{it}'
          right: {value: round(n * a / r)}
          wrong:
            - value: a
              why: That matches the counts. No association means equal shares, and there are more dogs than cats.
            - value: round(T * a / r)
              why: That applies the share to all @{T} pets, so it counts the cats on dry food too.
            - value: round(n * a / T)
              why: That uses the joint share, @{a} of all @{T} pets. The share to match is the one among cats.
        verify: near((a + answer) / T, a / (a + b + c))
        steps:
          - title: Find the size of each group
            text: |
              There are $@{a} + @{b} + @{c} = @{r}$ cats, which leaves $@{T} - @{r} = @{n}$ dogs.
          - title: Find the conditional share among cats
            text: |
              No association means that dogs divide among the foods exactly as cats do. For dry food only,
              $$\frac{@{a}}{@{r}} = @{a / r}$$
          - title: Apply that share to the dogs
            text: |
              The same share of a larger group is a larger count.
              $$@{a / r} \times @{n} = @{round(n * a / r)}$$
        takeaway: No association means equal conditional proportions, not equal counts.
      - id: conditional-from-simulation
        title: Collecting a full set
        skill: 2
        kind: chain
        variants:
          - {h: [46, 42, 36, 24, 16, 36], j: 4, k: 6}
          - {h: [42, 46, 36, 28, 12, 36], j: 5, k: 7}
          - {h: [44, 46, 34, 22, 20, 34], j: 3, k: 5}
        let:
          c: cumsum(h)
          left: 200 - c[j - 2]
          good: c[k - 2] - c[j - 2]
        prompt: |
          Each box of a cereal holds one of three equally likely stickers. The graph shows how many boxes it took to get all three in each of 200 simulated trials. You learn only that Omar has opened @{j} boxes and does not yet have all three. Based on the simulation, what is the probability that he completes the set within his next two boxes?
        figures:
          - alt: A bar graph of boxes needed. The numbers of trials for 3, 4, 5, 6, 7, and 8 or more boxes are @{h}.
            plot: |
              categories "3" "4" "5" "6" "7" "8+" title="Boxes needed"
              y 0..60 "Trials" step=10
              bars @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} @{h[6]} values
        choice:
          show: '@{fix(it, 2)}'
          right: {value: good / left}
          wrong:
            - value: good / 200
              why: That divides by all 200 trials, but those that finished within @{j} boxes do not match what is known about Omar.
            - value: c[k - 2] / 200
              why: That is the chance that a new collector finishes within @{k} boxes. It includes early finishes that Omar has missed.
            - value: h[k - 2] / left
              why: That counts only finishing on box @{k}. Finishing on box @{j + 1} is also within the next two.
        verify: near(answer, 1 - sumOf(f(u) = h[u], k - 1, 6) / sumOf(g(u) = h[u], j - 1, 6))
        steps:
          - title: Keep only the trials that resemble Omar's
            text: |
              He needs more than @{j} boxes. The set was complete by then in @{c[j - 2]} trials, so $200 - @{c[j - 2]} = @{left}$ trials remain.
          - title: Count those that finish in time
            text: |
              His next two are boxes @{j + 1} and @{k}. Those bars hold $@{h[j - 1]} + @{h[k - 2]} = @{good}$ trials.
          - title: Take the conditional relative frequency
            text: |
              The estimate is a share of the remaining trials only.
              $$\frac{@{good}}{@{left}} \approx @{fix(good / left, 2)}$$
        takeaway: To estimate a conditional probability, discard the simulated trials that contradict what is known.
  - id: sample-spaces-and-unions
    title: Sample Spaces and the Addition Rule
    cards:
      - title: List outcomes that are equally likely
        text: |
          The **sample space** is the set of all possible outcomes. If they are equally likely, an event's probability is the number of its outcomes divided by the total.

          Two coins have four outcomes: HH, HT, TH and TT. One head has probability $2/4$, not $1/3$, because the head counts 0, 1 and 2 are not equally likely.

          The **complement** $A^c$ is everything outside $A$, and it is often quicker to count.
          $$P(A^c) = 1 - P(A)$$
      - title: Add, and remove the overlap
        text: |
          "$A$ or $B$", written $A \cup B$, includes the outcomes in both, $A \cap B$. Adding the two probabilities counts those twice, so
          $$\begin{aligned} P(A \cup B) &= P(A) + P(B) \\ &\quad - P(A \cap B) \end{aligned}$$
          If 50% of homes have a dog, 30% a cat and 10% both, then $0.5 + 0.3 - 0.1 = 0.7$ have at least one, and 0.3 have neither. A Venn diagram splits this into four separate parts that add to 1.
        figures:
          - alt: A Venn diagram with 0.4 in dog only, 0.1 in the overlap, 0.2 in cat only and 0.3 outside both circles.
            diagram: |
              rect 0,0 9,5.4
              circle 3.4,2.5 2 blue
              circle 5.6,2.5 2 orange
              text 2.5,2.5 "0.4"
              text 4.5,2.5 "0.1"
              text 6.5,2.5 "0.2"
              text 8.2,0.6 "0.3"
              text 1.2,4.6 "Dog"
              text 7.8,4.6 "Cat"
              height 140
      - title: Mutually exclusive events
        text: |
          Events are **mutually exclusive**, or disjoint, if they cannot happen together. Then $P(A \cap B) = 0$, and their probabilities simply add. One roll of a die cannot be both a 1 and an even number, so the chance of one or the other is
          $$\frac{1}{6} + \frac{3}{6} = \frac{2}{3}$$
          No union can have a probability above 1. So two events whose probabilities add to more than 1 must overlap.
    problems:
      - id: dice-apart
        title: Two dice that land far apart
        skill: 3
        variants:
          - {n: 6}
          - {n: 8}
          - {n: 12}
        let:
          close: n + 2 * (n - 1)
        prompt: |
          In a board game, a player rolls two fair dice, each numbered 1 to @{n}, and moves only if the two numbers differ by at least 2. What is the probability that the player moves?
        number:
          answer: 1 - close / n^2
          decimals: 3
          slips:
            - value: close / n^2
              why: That is the probability of not moving. It still has to be subtracted from 1.
            - value: 1 - (2 * n - 1) / n^2
              why: That counts each neighboring pair once, but (1, 2) and (2, 1) are different outcomes.
        verify: near(answer * n^2, countOf(f(k) = abs(floor(k / n) - mod(k, n)) >= 2, 0, n^2 - 1))
        steps:
          - title: Count the equally likely outcomes
            text: |
              Think of the dice as different colors. There are $@{n} \times @{n} = @{n^2}$ ordered pairs.
          - title: Count the smaller, opposite event
            text: |
              The player stays put on @{n} doubles, and on @{n - 1} pairs of neighboring numbers in either order.
              $$@{n} + 2(@{n - 1}) = @{close}$$
          - title: Take the complement
            text: |
              Every other roll has a difference of 2 or more.
              $$1 - \frac{@{close}}{@{n^2}} \approx @{fix(1 - close / n^2, 3)}$$
        takeaway: When an event has many cases, count its complement.
      - id: rank-events
        title: Ranking five events at a food truck
        skill: 4
        prompt: |
          At a food truck, 60% of customers order fries, 45% order a drink and 30% order both. One customer is chosen at random. Order these events from least likely to most likely.
        order:
          - text: A drink but no fries
            why: Taking the 30% who order both from the 45% leaves only 0.15.
          - text: Neither fries nor a drink
            why: This is the complement of the union, 0.25.
          - text: Exactly one of the two
            why: Fries only and drink only add to 0.45.
          - text: Not both of the two
            why: This is everyone outside the overlap, including those who order neither, so it is 0.70.
          - text: At least one of the two
            why: The union is 0.75, since it leaves out only the 25% who order neither.
        steps:
          - title: Take the overlap out of each event
            text: |
              Fries only has probability $0.60 - 0.30 = 0.30$, and drink only has $0.45 - 0.30 = 0.15$.
          - title: Find what is left outside
            text: |
              At least one has probability $0.60 + 0.45 - 0.30 = 0.75$, so neither has $1 - 0.75 = 0.25$.
          - title: Assemble the remaining events
            text: |
              Exactly one joins the two "only" parts: $0.30 + 0.15 = 0.45$. Not both excludes just the overlap: $1 - 0.30 = 0.70$.
        takeaway: Split two events into both, each one alone, and neither, and any other event is a sum of those parts.
      - id: union-from-table
        title: Either of two traits in a table
        skill: 4
        variants:
          - {a: [70, 50, 30], b: [10, 16, 24]}
          - {a: [90, 66, 34], b: [15, 25, 20]}
          - {a: [120, 110, 90], b: [20, 24, 36]}
        let:
          N: sum(a) + sum(b)
          L: sum(b)
          E: a[3] + b[3]
        prompt: |
          The table classifies one day's @{N} departures from an airport.

          | | On time | Late |
          |---|---|---|
          | Morning | @{a[1]} | @{b[1]} |
          | Afternoon | @{a[2]} | @{b[2]} |
          | Evening | @{a[3]} | @{b[3]} |

          What is the probability that a departure chosen at random was late or was in the evening?
        choice:
          show: '@{fix(it, 3)}'
          right: {value: '(L + E - b[3]) / N'}
          wrong:
            - value: (L + E) / N
              why: That counts the @{b[3]} late evening flights twice. The two events are not mutually exclusive.
            - value: b[3] / N
              why: That is late and in the evening. "Or" also includes flights that are just one of the two.
            - value: (L + E - 2 * b[3]) / N
              why: That leaves out the late evening flights altogether. In probability, "or" includes both.
        verify: near(1 - answer, (a[1] + a[2]) / (sum(a) + sum(b)))
        steps:
          - title: Total each event
            text: |
              The Late column holds $@{b[1]} + @{b[2]} + @{b[3]} = @{L}$ flights, and the Evening row holds $@{a[3]} + @{b[3]} = @{E}$.
          - title: Find where they cross
            text: |
              The @{b[3]} late evening flights are in both totals, but they should count once.
          - title: Subtract the double count and divide
            text: |
              Each of the @{N} flights is equally likely to be chosen.
              $$\frac{@{L} + @{E} - @{b[3]}}{@{N}} = @{fix((L + E - b[3]) / N, 3)}$$
        takeaway: For a row or a column, add the two totals and subtract the cell that they share.
      - id: overlap-limits
        title: What two percents say about an overlap
        skill: 4
        kind: chain
        variants:
          - {a: 0.72, b: 0.55}
          - {a: 0.85, b: 0.60}
          - {a: 0.66, b: 0.48}
        let:
          lo: round(a + b - 1, 2)
        prompt: |
          At a high school, @{pct(a)} of seniors have a driver's license and @{pct(b)} have a job. Nothing else is known. Which gives the full range of possible values for the probability that a randomly chosen senior has both?
        choice:
          show: 'From @{fix(it[1], 2)} to @{fix(it[2], 2)}'
          right: {value: '[lo, b]'}
          wrong:
            - value: '[0, b]'
              why: An overlap of 0 would make the events mutually exclusive, and their union would have a probability above 1.
            - value: '[a * b, b]'
              why: The product applies if the two traits are unrelated. The overlap can be smaller than that.
            - value: '[lo, a]'
              why: Every senior with both has a job, so the overlap cannot exceed @{b}.
        verify: ok(k) = min(round(100 * a) - k, round(100 * b) - k, 100 - round(100 * (a + b)) + k) >= 0; ks = filter(0:100, ok); near(answer, [min(ks), max(ks)] / 100)
        steps:
          - title: Write the union in terms of the overlap
            text: |
              Call the probability of both $p$. The probability of at least one is
              $$@{a} + @{b} - p = @{fix(a + b, 2)} - p$$
          - title: Push the events as far apart as possible
            text: |
              The union cannot exceed 1, so $p$ is at least
              $$@{fix(a + b, 2)} - 1 = @{lo}$$
          - title: Push one event inside the other
            text: |
              The overlap is greatest if every senior with a job also has a license. It is then the whole of the smaller event, @{b}.
        takeaway: An overlap is at least the amount by which two probabilities exceed 1, and at most the smaller of them.
      - id: two-envelopes
        title: Choosing two prize envelopes
        skill: 3
        kind: chain
        variants:
          - {v: [5, 5, 10, 20, 50], t: 30, bad: 5, fails: '5 with 5, either 5 with 10, and either 5 with 20', kinds: 7, goodkinds: 4, ties: 1}
          - {v: [10, 10, 20, 30, 60], t: 40, bad: 3, fails: '10 with 10, and either 10 with 20', kinds: 7, goodkinds: 5, ties: 2}
          - {v: [5, 10, 10, 25, 40], t: 35, bad: 4, fails: '5 with either 10, 10 with 10, and 5 with 25', kinds: 7, goodkinds: 4, ties: 2}
        prompt: |
          Five sealed envelopes hold \$@{v[1]}, \$@{v[2]}, \$@{v[3]}, \$@{v[4]} and \$@{v[5]}. A contestant takes two of them at random. What is the probability that she wins at least \$@{t} in all?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - bad / 10}
          wrong:
            - value: goodkinds / kinds
              why: That treats the @{kinds} possible totals as equally likely, but some totals arise from two different pairs of envelopes.
            - value: 1 - (bad + ties) / 10
              why: That leaves out a total of exactly \$@{t}, which "at least" includes.
            - value: (10 - bad) / 20
              why: That counts the winning pairs without regard to order, but divides by the 20 ordered draws.
        verify: near(answer * 20, countOf(g(k) = floor(k / 5) != mod(k, 5) and v[floor(k / 5) + 1] + v[mod(k, 5) + 1] >= t, 0, 24))
        steps:
          - title: Choose outcomes that are equally likely
            text: |
              Two envelopes hold the same amount, but they are still different envelopes. Pairing each envelope with those after it gives $4 + 3 + 2 + 1 = 10$ equally likely pairs.
          - title: List the pairs that fall short
            text: |
              The totals under \$@{t} come from @{fails}. That makes @{bad} pairs.
          - title: Take the complement
            text: |
              All the other pairs reach \$@{t} or more.
              $$1 - \frac{@{bad}}{10} = @{fix(1 - bad / 10, 2)}$$
        takeaway: Count the equally likely selections, not the different totals that they produce.
      - id: exactly-one-fault
        title: Cars that fail just one check
        skill: 4
        kind: chain
        variants:
          - {a: 0.18, b: 0.12, ok: 0.77}
          - {a: 0.22, b: 0.15, ok: 0.73}
          - {a: 0.14, b: 0.09, ok: 0.81}
        let:
          U: round(1 - ok, 2)
          both: round(a + b - U, 2)
        prompt: |
          At an inspection station, @{pct(a)} of cars fail the emissions check, @{pct(b)} fail the brake check and @{pct(ok)} pass both. What is the probability that a randomly chosen car fails exactly one of the two checks?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: U - both}
          wrong:
            - value: U
              why: That is the probability of failing at least one check, which includes cars that fail both.
            - value: a + b
              why: That treats the failures as mutually exclusive. It counts twice the cars that should not count at all.
            - value: a * (1 - b) + b * (1 - a)
              why: That multiplies as if the checks were unrelated, but then @{pct((1 - a) * (1 - b), 0)} would pass both, not @{pct(ok)}.
        verify: near(answer, ((1 - a) - ok) + ((1 - b) - ok))
        steps:
          - title: Turn passing both into a union
            text: |
              A car that does not pass both fails at least one: $1 - @{ok} = @{fix(U, 2)}$.
          - title: Solve the addition rule for the overlap
            text: |
              The two failure rates add to more than the union. The excess is the cars counted twice, which fail both.
              $$@{a} + @{b} - @{fix(U, 2)} = @{both}$$
          - title: Remove the overlap from the union
            text: |
              Exactly one means at least one but not both.
              $$@{fix(U, 2)} - @{both} = @{fix(U - both, 2)}$$
        takeaway: The complement of "neither" is the union, and the union unlocks the overlap.
  - id: conditioning-and-independence
    title: Conditional Probability and Independence
    cards:
      - title: A condition shrinks the sample space
        text: |
          The probability of $A$ **given** $B$ is the share of $B$ that is also in $A$.
          $$P(A \mid B) = \frac{P(A \cap B)}{P(B)}$$
          Rearranged, this is the **multiplication rule**, $P(A \cap B) = P(B)\,P(A \mid B)$.

          Draw two marbles without replacement from 3 red and 2 blue. After one red, only 2 of the 4 left are red, so two reds have probability
          $$\frac{3}{5} \times \frac{2}{4} = 0.3$$
      - title: Multiply along a tree, add across it
        text: |
          It rains on 20% of days. A bus is late on 50% of rainy days and 10% of dry days. Multiply along each path that ends in "late", and add the paths.
          $$0.2(0.5) + 0.8(0.1) = 0.18$$
          To reverse the condition, divide one path by that total. Given a late bus, rain has probability
          $$\frac{0.10}{0.18} \approx 0.56$$
        figures:
          - alt: A tree splits into rain, 0.2, and dry, 0.8. Rain splits into late, 0.5, and on time, 0.5. Dry splits into late, 0.1, and on time, 0.9.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.3; ranksep=0.5; node [shape=box]
                s [shape=point]
                a [label="Late"]; b [label="On time"]; c [label="Late"]; d [label="On time"]
                s -> Rain [label="0.2"]; s -> Dry [label="0.8"]
                Rain -> a [label="0.5"]; Rain -> b [label="0.5"]
                Dry -> c [label="0.1"]; Dry -> d [label="0.9"]
              }
      - title: Independent is not mutually exclusive
        text: |
          Events are **independent** if knowing one does not change the probability of the other, so that $P(A \mid B) = P(A)$. An equivalent test is
          $$P(A \cap B) = P(A)\,P(B)$$
          Their complements are then independent too. Two independent alarms that each fail with probability 0.1 both fail with probability $0.1 \times 0.1 = 0.01$, so at least one works with probability 0.99.

          Mutually exclusive events with positive probabilities are never independent, because one rules the other out.
    problems:
      - id: matching-socks
        title: Two socks from a drawer
        skill: 6
        variants:
          - {a: 6, b: 4}
          - {a: 8, b: 4}
          - {a: 9, b: 3}
        let:
          n: a + b
          D: n * (n - 1)
          G: a * (a - 1) + b * (b - 1)
        prompt: |
          A drawer holds @{a} black socks and @{b} white socks. Two are taken at random, without replacement. What is the probability that they are the same color?
        number:
          answer: G / D
          decimals: 3
          slips:
            - value: (a^2 + b^2) / n^2
              why: That treats the draws as independent, as if the first sock were put back.
            - value: a * (a - 1) / D
              why: That is two black socks only. Two white socks also match.
        verify: near(1 - answer, a * b / combinations(a + b, 2))
        steps:
          - title: Follow the path to two black socks
            text: |
              Once a black sock is out, @{a - 1} of the remaining @{n - 1} are black.
              $$\frac{@{a}}{@{n}} \times \frac{@{a - 1}}{@{n - 1}} = \frac{@{a * (a - 1)}}{@{D}}$$
          - title: Follow the path to two white socks
            text: |
              Once a white sock is out, only @{b - 1} white ones remain.
              $$\frac{@{b}}{@{n}} \times \frac{@{b - 1}}{@{n - 1}} = \frac{@{b * (b - 1)}}{@{D}}$$
          - title: Add the two paths
            text: |
              A pair cannot be both black and white, so there is no overlap.
              $$\frac{@{a * (a - 1)} + @{b * (b - 1)}}{@{D}} \approx @{fix(G / D, 3)}$$
        takeaway: Without replacement, the second factor is conditional on what the first draw removed.
      - id: independent-or-exclusive
        title: How two events are related
        skill: 6
        kind: chain
        variants:
          - {a: 0.40, b: 0.25, U: 0.55, key: indep}
          - {a: 0.35, b: 0.20, U: 0.55, key: excl}
          - {a: 0.50, b: 0.30, U: 0.60, key: neither}
        let:
          J: round(a + b - U, 2)
        prompt: |
          For a randomly chosen guest at a resort, the probability of using the pool is @{a}, the probability of using the spa is @{b}, and the probability of using at least one of them is @{U}. Which describes the events "uses the pool" and "uses the spa"?
        choice:
          pick: key
          options:
            - id: indep
              text: Independent but not mutually exclusive
              why: Independence needs an overlap of @{fix(a * b, 2)}, the product of the two probabilities, but the overlap is @{J}.
            - id: excl
              text: Mutually exclusive but not independent
              why: Mutually exclusive events would have a union of @{fix(a + b, 2)}. It is only @{U}, so some guests use both.
            - id: both
              text: Both independent and mutually exclusive
              why: The overlap cannot be both 0 and @{fix(a * b, 2)}. The two terms do not mean the same thing.
            - id: neither
              text: Neither independent nor mutually exclusive
              why: The addition rule gives an overlap of @{J}, which passes one of the two tests exactly.
        verify: 'answer == (near((1 - a) * (1 - b), 1 - U) ? "indep" : near(a + b, U) ? "excl" : "neither")'
        steps:
          - title: Find the probability of both
            text: |
              Both definitions concern the overlap, which the addition rule supplies.
              $$@{a} + @{b} - @{U} = @{J}$$
          - title: Compare the overlap with zero
            text: |
              @{J == 0 ? "No guest uses both, so the events are mutually exclusive." : "Some guests use both, so the events are not mutually exclusive."}
          - title: Compare the overlap with the product
            text: |
              Independent events would overlap by $@{a} \times @{b} = @{fix(a * b, 2)}$. @{key == "indep" ? "That matches, so they are independent." : "That does not match, so they are not independent."}
        takeaway: An overlap of zero means mutually exclusive, and an overlap equal to the product means independent.
      - id: second-sensor
        title: The reliability of a second sensor
        skill: 6
        kind: chain
        variants:
          - {a: 0.80, U: 0.95}
          - {a: 0.70, U: 0.88}
          - {a: 0.60, U: 0.94}
        let:
          q: round((1 - U) / (1 - a), 4)
        prompt: |
          Two sensors watch a pipeline, and they respond to a leak independently. The first detects a leak with probability @{a}. The probability that at least one of them detects it is @{U}. What is the probability that the second sensor detects a leak?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 - q}
          wrong:
            - value: U - a
              why: That treats the detections as mutually exclusive. It is the chance that only the second sensor responds.
            - value: q
              why: That is the probability that the second sensor misses the leak.
            - value: a / U
              why: That is the probability that the first sensor responded, given that at least one did.
        verify: near(a + answer - a * answer, U)
        steps:
          - title: Switch to the event that both miss
            text: |
              A leak goes unnoticed with probability $1 - @{U} = @{fix(1 - U, 2)}$. The first sensor misses with probability @{fix(1 - a, 2)}.
          - title: Use independence to split that event
            text: |
              If the second misses with probability $q$, then $@{fix(1 - a, 2)}q = @{fix(1 - U, 2)}$.
              $$q = \frac{@{fix(1 - U, 2)}}{@{fix(1 - a, 2)}} = @{fix(q, 2)}$$
          - title: Return to detection
            text: |
              The second sensor detects whenever it does not miss: $1 - @{fix(q, 2)} = @{fix(1 - q, 2)}$.
        takeaway: For independent events, "at least one" becomes a simple product once you take complements.
      - id: missing-branch
        title: A missing branch of a tree
        skill: 5
        kind: chain
        variants:
          - {w: 0.60, r: 0.25, T: 0.18}
          - {w: 0.25, r: 0.32, T: 0.17}
          - {w: 0.80, r: 0.20, T: 0.17}
        let:
          J: round(w * r, 4)
          K: round(T - J, 4)
        prompt: |
          A clothing company makes @{pct(w)} of its sales online and the rest in stores. Customers return @{pct(r)} of online purchases and @{pct(T)} of all purchases. What is the probability that a purchase is returned, given that it was made in a store?
        choice:
          show: '@{fix(it, 3)}'
          right: {value: K / (1 - w)}
          wrong:
            - value: K
              why: That is the probability that a purchase is both from a store and returned. The condition calls for dividing by the store share.
            - value: K / T
              why: That reverses the condition. It is the share of returns that came from stores.
            - value: 2 * T - r
              why: That takes the overall rate to be the plain average of two rates, but online and store sales are not equally common.
        verify: near(w * r + (1 - w) * answer, T)
        steps:
          - title: Find the online path to a return
            text: |
              The @{pct(r)} applies only to online sales. As a share of all purchases, it is
              $$@{w} \times @{r} = @{J}$$
          - title: Give the other returns to the stores
            text: |
              The two paths to a return add to @{T}, so store returns make up $@{T} - @{J} = @{K}$ of all purchases.
          - title: Condition on a store purchase
            text: |
              Stores account for @{fix(1 - w, 2)} of purchases.
              $$\frac{@{K}}{@{fix(1 - w, 2)}} = @{fix(K / (1 - w), 3)}$$
        takeaway: An overall rate is a weighted sum of conditional rates, so any one missing branch can be recovered.
      - id: given-exactly-one
        title: Who scored the only goal
        skill: 6
        kind: chain
        variants:
          - {a: 0.8, b: 0.6}
          - {a: 0.9, b: 0.7}
          - {a: 0.7, b: 0.4}
        let:
          A: round(a * (1 - b), 2)
          B: round(b * (1 - a), 2)
        prompt: |
          Ana and Bea each take one penalty kick. Ana scores with probability @{a} and Bea with probability @{b}, independently. Given that exactly one of them scores, what is the probability that it is Ana?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: A / (A + B)}
          wrong:
            - value: A
              why: That is the probability that Ana alone scores, before learning that there was exactly one goal.
            - value: a / (a + b)
              why: That compares the scoring rates, but each way of getting one goal also needs the other player to miss.
            - value: a / (a + b - a * b)
              why: That conditions on at least one goal, which keeps the case where both score.
        verify: near(answer / (1 - answer), (a / (1 - a)) / (b / (1 - b)))
        steps:
          - title: Find each way of getting one goal
            text: |
              The kicks are independent, so multiply one player's goal by the other's miss. Ana alone has probability $@{a} \times @{fix(1 - b, 1)} = @{A}$, and Bea alone has $@{fix(1 - a, 1)} \times @{b} = @{B}$.
          - title: Total the condition
            text: |
              The two ways are mutually exclusive, so exactly one goal has probability $@{A} + @{B} = @{fix(A + B, 2)}$.
          - title: Take Ana's share of it
            text: |
              Two goals and no goals are ruled out, so this total is the new denominator.
              $$\frac{@{A}}{@{fix(A + B, 2)}} \approx @{fix(A / (A + B), 2)}$$
        takeaway: List every way that the condition can happen, and divide the way you want by their total.
      - id: flagged-twice
        title: A weld that fails two scans
        skill: 5
        kind: chain
        variants:
          - {p: 0.02, s: 0.9, f: 0.1}
          - {p: 0.05, s: 0.8, f: 0.2}
          - {p: 0.01, s: 0.8, f: 0.1}
        let:
          C: round(10000 * p)
          A: round(C * s^2)
          B: round((10000 - C) * f^2)
        prompt: |
          At a shipyard, @{pct(p)} of welds are cracked. A scan flags @{pct(s)} of cracked welds and @{pct(f)} of sound welds. Every weld is scanned twice, and the two results are independent given the true condition of the weld. What is the probability that a weld flagged by both scans is cracked?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: A / (A + B)}
          wrong:
            - value: s^2
              why: That is the probability of two flags given a crack, which is the reverse condition.
            - value: p * s / (p * s + (1 - p) * f)
              why: That is the probability after a single flag. The second flag is further evidence.
            - value: 1 - f^2
              why: That is the chance that a sound weld avoids a double flag. It ignores how rare cracks are.
        verify: near(answer, iterate(g(q) = q * s / (q * s + (1 - q) * f), p, 2))
        steps:
          - title: Split a large batch by true condition
            text: |
              Of 10,000 welds, expect @{C} to be cracked and @{commas(10000 - C)} to be sound.
          - title: Send each group through both scans
            text: |
              The scans are independent within a group, so its flag rate applies twice.
              $$\begin{aligned} @{C}(@{s})^2 &= @{A} \\ @{10000 - C}(@{f})^2 &= @{B} \end{aligned}$$
          - title: Look only at the welds flagged twice
            text: |
              They include @{A} cracked welds and @{B} sound ones, because sound welds are so much more common to begin with.
              $$\frac{@{A}}{@{A} + @{B}} \approx @{fix(A / (A + B), 2)}$$
        takeaway: To reverse a condition, divide one path of the tree by all the paths that give the same evidence.
