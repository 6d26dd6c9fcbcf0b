skills:
  - Rank risks by likelihood and impact
  - Calculate single and annual loss expectancy
  - Weigh a control against its cost
  - Choose a way to treat a risk
  - Prioritize patches
  - Check backups against recovery objectives
lessons:
  - id: sizing-risks
    title: Sizing Risks
    cards:
      - title: How often, and how bad
        text: |
          A risk has a **likelihood** and an **impact**, and neither alone says how much it matters. Multiplying them lets you compare a frequent nuisance with a rare disaster.

          Teams often use rough scores from 1 to 5. Those are only labels for bands, so use real frequencies and costs whenever you have them.
      - title: Loss expectancy
        text: |
          The **single loss expectancy**, or SLE, is the asset's value times the share of it lost in one incident. Multiply by the expected incidents per year to get the **annualized loss expectancy**, or ALE.

          Losing half of a \$2,000 asset once every 10 years gives an SLE of \$1,000 and an ALE of \$100.
    problems:
      - id: rank-by-expected-loss
        title: Ranking four risks
        skill: 1
        prompt: |
          Order these risks from the highest expected yearly loss to the lowest.
        order:
          - text: Invoice fraud, \$60,000 every 2 years
            why: That averages \$30,000 a year.
          - text: Lost phones, \$2,000 every month
            why: That adds up to \$24,000 a year.
          - text: A fire, \$900,000 every 50 years
            why: That averages \$18,000 a year.
          - text: An outage, \$3,000 every quarter
            why: That adds up to \$12,000 a year.
        steps:
          - title: Put the frequencies on one scale
            text: |
              Per year, there are 0.5 frauds, 12 phone losses, 0.02 fires and 4 outages.
          - title: Multiply each by its cost
            text: |
              They give \$30,000, \$24,000, \$18,000 and \$12,000.
          - title: Read the ranking
            text: |
              Fraud leads, although it is neither the most frequent risk nor the most costly event.
        takeaway: Convert likelihoods to the same period before comparing risks.
      - id: top-residual-risk
        title: The top risk after a fix
        skill: 1
        kind: chain
        variants:
          - {l: 2, key: Theft}
          - {l: 4, key: Phishing}
        prompt: |
          A team scores risk as likelihood times impact. Training then lowers the likelihood of phishing to @{l}. Which risk now scores highest?

          | Risk | Likelihood | Impact |
          |---|---|---|
          | Phishing | 5 | 4 |
          | Flood | 1 | 5 |
          | Theft | 4 | 3 |
          | Spam | 5 | 1 |
        choice:
          pick: key
          options:
            - id: Phishing
              text: Phishing
              why: It led before the training, but has now dropped below 12.
            - id: Flood
              text: Flood
              why: It has the worst impact, but scores only 5.
            - id: Theft
              text: Theft
              why: Its 12 is still below the reduced phishing score.
            - id: Spam
              text: Spam
              why: It is very likely, but does little harm.
        run:
          python: print(max([(@{l} * 4, "Phishing"), (5, "Flood"), (12, "Theft"), (5, "Spam")])[1])
        steps:
          - title: Rescore the risk that changed
            text: |
              Its impact is the same, so phishing scores $@{l} \times 4 = @{4 * l}$.
          - title: Score the others
            text: |
              Flood and spam each score 5, and theft scores 12.
          - title: Compare what remains
            text: |
              @{key} is highest, at @{max(12, 4 * l)}.
        takeaway: Rank risks by what is left after the controls are in place.
      - id: same-score-different-risk
        title: Two risks with one score
        skill: 1
        prompt: |
          Two risks both score 5 on a matrix. A jam has likelihood 5 and impact 1, and a breach has likelihood 1 and impact 5.

          | Score | Times a year | Cost |
          |---|---|---|
          | 1 | 0.01 | \$100 |
          | 5 | 10 | \$5 million |

          Using these values, how do their expected yearly losses compare?
        choice:
          right: The breach's is 50 times as large
          wrong:
            - text: They are exactly the same
              why: The scores are labels, and are not proportional to the real values.
            - text: The jam's is 1,000 times as large
              why: That compares only the frequencies.
            - text: The breach's is 50,000 times as large
              why: That compares only the costs.
        steps:
          - title: Translate the first risk's scores
            text: |
              Ten jams at \$100 cost \$1,000 a year.
          - title: Translate the second's
            text: |
              A hundredth of \$5 million is \$50,000 a year.
          - title: Compare the real amounts
            text: |
              The ratio is 50, which the equal scores had hidden.
        takeaway: Equal scores on a risk matrix need not mean equal risks.
      - id: yearly-loss
        title: The yearly cost of a flood risk
        skill: 2
        variants:
          - {v: 400000, x: 30, y: 20}
          - {v: 250000, x: 40, y: 25}
          - {v: 900000, x: 25, y: 50}
        let:
          s: v * x / 100
        prompt: |
          A server room is worth @{money(v, 0)}. A flood would destroy @{x}% of its value, and is expected once in @{y} years. Find the annualized loss expectancy.
        number:
          answer: s / y
          unit: $
          slips:
            - value: s
              why: That is the loss from one flood.
            - value: v / y
              why: A flood destroys only part of the value.
        verify: near(answer * y / v, x / 100)
        steps:
          - title: Find the loss from one incident
            text: |
              It is @{x}% of the value, or @{money(s, 0)}.
          - title: Express the frequency per year
            text: |
              Once in @{y} years is @{1 / y} a year.
          - title: Multiply the two
            text: |
              The ALE is $@{s} \times @{1 / y} = @{s / y}$ dollars.
        takeaway: An ALE is a long-run average, not a forecast of any one year.
      - id: fleet-of-laptops
        title: Losses across a fleet
        skill: 2
        kind: chain
        variants:
          - {n: 400, r: 3, h: 1000, u: 25, c: 20000}
          - {n: 250, r: 4, h: 1200, u: 10, c: 50000}
          - {n: 1000, r: 2, h: 900, u: 5, c: 30000}
        let:
          s: h + u * c / 100
        prompt: |
          Each year, a firm loses @{r}% of its @{n} laptops. Each costs @{money(h, 0)} to replace. In @{u}% of losses, exposed data costs a further @{money(c, 0)}. What is the expected yearly loss?
        number:
          answer: s * n * r / 100
          unit: $
          slips:
            - value: (h + c) * n * r / 100
              why: That charges the data cost on every loss.
            - value: h * n * r / 100
              why: That counts only the hardware.
        verify: k = n * r / 100; near(answer, k * u / 100 * (h + c) + k * (1 - u / 100) * h)
        steps:
          - title: Find the average cost of one loss
            text: |
              The data adds @{money(u * c / 100, 0)} on average, for a total of @{money(s, 0)}.
          - title: Find the number of losses a year
            text: |
              It is $@{n} \times @{r / 100} = @{n * r / 100}$.
          - title: Combine them
            text: |
              The firm should expect to lose @{money(s * n * r / 100, 0)} a year.
        takeaway: The cost of an incident includes its possible consequences, weighted by their chances.
  - id: treating-risks
    title: Treating Risks
    cards:
      - title: Is a control worth it?
        text: |
          A control's yearly benefit is the ALE before it, minus the ALE that remains after it. Subtract its yearly cost to get its **net value**.

          Cutting an ALE from \$900 to \$300 is worth \$600 a year. At a price of \$700 that is a poor deal, although the price is below the original risk.
      - title: Four responses
        text: |
          You can **mitigate** a risk by making it less likely or less harmful. You can **transfer** some of its cost to someone else, or **avoid** it by dropping the activity.

          Or you can **accept** it, as a recorded decision by its owner. Legal duties and losses that you could not survive limit that choice.
    problems:
      - id: net-value
        title: The value of a filter
        skill: 3
        variants:
          - {A: 80000, k: 60, buy: 45000, y: 3, fee: 10000}
          - {A: 50000, k: 70, buy: 40000, y: 5, fee: 12000}
          - {A: 120000, k: 50, buy: 100000, y: 4, fee: 8000}
        let:
          c: buy / y + fee
        prompt: |
          A filter would cut an ALE of @{money(A, 0)} by @{k}%. It costs @{money(buy, 0)} to buy, spread evenly over @{y} years, plus @{money(fee, 0)} a year to run. What is its net value per year?
        number:
          answer: A * k / 100 - c
          unit: $
          slips:
            - value: A - c
              why: The filter removes only part of the risk.
        verify: near(y * A - (y * A * (1 - k / 100) + buy + y * fee), y * answer)
        steps:
          - title: Find the loss that it prevents
            text: |
              That is @{k}% of the ALE, or @{money(A * k / 100, 0)} a year.
          - title: Put its costs on a yearly basis
            text: |
              The purchase comes to @{money(buy / y, 0)}, and running it brings the total to @{money(c, 0)}.
          - title: Compare benefit with cost
            text: |
              The filter comes out @{money(A * k / 100 - c, 0)} ahead each year.
        takeaway: Credit a control only with the loss that it removes.
      - id: best-of-three-controls
        title: Choosing among controls
        skill: 3
        kind: chain
        variants:
          - {A: 100, key: Q}
          - {A: 20, key: P}
          - {A: 400, key: R}
        let:
          t: '[4 + 0.6 * A, 20 + 0.2 * A, 50 + 0.05 * A]'
        prompt: |
          A risk has an ALE of @{money(1000 * A, 0)}. You may buy at most one control. Which choice has the lowest expected total cost?

          | Control | Yearly cost | Cuts ALE by |
          |---|---|---|
          | P | \$4,000 | 40% |
          | Q | \$20,000 | 80% |
          | R | \$50,000 | 95% |
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Control P
              why: It is the cheapest to buy, but leaves too much of the loss.
            - id: Q
              text: Control Q
              why: Its total of @{money(1000 * t[2], 0)} can be beaten.
            - id: R
              text: Control R
              why: Its extra protection costs more than it saves.
            - id: none
              text: No control
              why: Control P already saves more than its price.
        run:
          python: print(max([(0.4 * @{A} - 4, "P"), (0.8 * @{A} - 20, "Q"), (0.95 * @{A} - 50, "R"), (0, "none")])[1])
        steps:
          - title: Find the loss that each control leaves
            text: |
              In thousands of dollars, P leaves @{0.6 * A}, Q leaves @{0.2 * A} and R leaves @{0.05 * A}.
          - title: Add the price of each
            text: |
              The totals are @{t[1]}, @{t[2]} and @{t[3]}, against @{A} for doing nothing.
          - title: Take the smallest
            text: |
              Control @{key} is best for a risk of this size.
        takeaway: Minimize the price of the control plus the loss that remains.
      - id: break-even-frequency
        title: When a control breaks even
        skill: 3
        kind: chain
        variants:
          - {a: 200000, b: 40000, c: 8000}
          - {a: 90000, b: 30000, c: 12000}
          - {a: 500000, b: 140000, c: 30000}
        prompt: |
          A standby site costs @{money(c, 0)} a year. It cuts the loss from a major outage from @{money(a, 0)} to @{money(b, 0)}. It just breaks even if such outages come once in how many years?
        number:
          answer: (a - b) / c
          unit: years
          slips:
            - value: a / c
              why: Part of the loss remains even with the standby site.
        verify: near(a / answer, b / answer + c)
        steps:
          - title: Find the saving from one outage
            text: |
              It is the difference of the two losses, @{money(a - b, 0)}.
          - title: See how many years of fees that covers
            text: |
              It covers $@{a - b}/@{c} = @{(a - b) / c}$ years.
          - title: Turn that into a decision rule
            text: |
              The site pays if outages come more often than once in @{(a - b) / c} years.
        takeaway: When a likelihood is hard to estimate, find the value at which the decision would change.
      - id: name-the-treatment
        title: Four decisions about risk
        skill: 4
        variants:
          - {m: Require a second sign-in factor, t: Buy breach insurance, v: Stop collecting birth dates, a: Sign off on rare printer outages}
          - {m: Keep offline backups, t: Have a vendor pay for downtime, v: Cancel a planned public forum, a: Record a tiny risk and move on}
        prompt: |
          Match each decision to its kind of risk treatment.
        match:
          - left: '@{m}'
            right: Mitigate
            why: The activity goes on, with less danger.
          - left: '@{t}'
            right: Transfer
            why: The event is just as likely, but someone else pays.
          - left: '@{v}'
            right: Avoid
            why: The source of the risk is given up.
          - left: '@{a}'
            right: Accept
            why: The risk is knowingly kept as it is.
        steps:
          - title: Ask whether the risky activity continues
            text: |
              With "@{v}" it does not, so that is avoidance.
          - title: Ask whether the harm itself shrinks
            text: |
              "@{m}" reduces it, which is mitigation.
          - title: Ask who bears the rest
            text: |
              "@{t}" moves the bill elsewhere, while "@{a}" keeps it.
        takeaway: Treatments differ in whether they change the activity, the harm or who pays.
      - id: loss-too-big-to-keep
        title: A loss that would end the firm
        skill: 4
        kind: chain
        prompt: |
          A firm's essential service has a 1% yearly chance of a \$2 million loss, which would bankrupt it. No further control is practical. Full insurance costs an affordable \$25,000 a year.

          The owners put the firm's survival first. What should they do?
        choice:
          right: Transfer the risk by insuring
          wrong:
            - text: Accept it, as the premium exceeds the ALE
              why: An average is no comfort to a firm that cannot survive one loss.
            - text: Avoid it by closing the service
              why: The firm cannot operate without that service.
            - text: Accept it and set aside \$20,000 a year
              why: The fund would take about a century to cover one loss.
        steps:
          - title: Compare the premium with the expected loss
            text: |
              The ALE is \$20,000, so insuring costs \$5,000 more on average.
          - title: Check whether the average is the right guide
            text: |
              Averages suit losses that you can absorb. This one would end the firm.
          - title: Choose among the treatments that remain
            text: |
              Mitigating and avoiding are ruled out, so the extra \$5,000 buys survival through transfer.
        takeaway: Transfer suits risks that are rare but too large to bear.
  - id: patches-and-backups
    title: Patches and Backups
    cards:
      - title: Severity is not priority
        text: |
          A flaw's **severity** score, from 0 to 10, describes it in general. Your own priority also depends on whether attackers can reach the system, what it holds, and whether the flaw is already being exploited.

          If a fix has to wait, reduce the exposure in the meantime with a **compensating control**.
      - title: Two recovery objectives
        text: |
          The **recovery point objective**, or RPO, is how much recent data you can afford to lose. It is set against the age of your newest usable backup, at the worst moment.

          The **recovery time objective**, or RTO, is how long you can be down. It must cover every step until the service works again.
    problems:
      - id: patch-first
        title: The first patch of the day
        skill: 5
        prompt: |
          Which system should be patched first?

          | System | Severity | Situation |
          |---|---|---|
          | Lab PC | 9.8 | Offline, no data |
          | VPN | 8.1 | Public, flaw being exploited |
          | Wiki | 8.8 | Internal, no known exploit |
          | Blog | 4.3 | Public, no known exploit |
        choice:
          right: The VPN
          wrong:
            - text: The lab PC
              why: It has the top score, but cannot be reached and holds nothing.
            - text: The wiki
              why: An attacker would first have to get inside.
            - text: The blog
              why: It is exposed, but its flaw is milder and not in use.
        steps:
          - title: Ask which systems an outsider can reach
            text: |
              Only the VPN and the blog are public.
          - title: Ask where an attack is most likely
            text: |
              The VPN's flaw is already being used.
          - title: Ask what a break-in there would give
            text: |
              It opens the internal network, so the VPN leads on both likelihood and impact.
        takeaway: An exposed flaw that is being exploited outranks a higher score that nobody can reach.
      - id: best-use-of-a-window
        title: A short maintenance window
        skill: 5
        kind: chain
        variants:
          - {s: [9, 7, 8], v: [5, 4, 6]}
          - {s: [8, 9, 6], v: [6, 4, 7]}
          - {s: [10, 6, 8], v: [7, 5, 9]}
        let:
          r: s .* v .* [1, 1, 0.5]
        prompt: |
          A patch removes risk points equal to severity times asset value, halved if the system is internal. Only R is internal. Patches are applied whole, one at a time. What is the most points that you can remove in 4 hours?

          | Patch | Severity | Value | Hours |
          |---|---|---|---|
          | P | @{s[1]} | @{v[1]} | 3 |
          | Q | @{s[2]} | @{v[2]} | 2 |
          | R | @{s[3]} | @{v[3]} | 2 |
        number:
          answer: max(r[1], r[2] + r[3])
          slips:
            - value: min(r[1], r[2] + r[3])
              why: The other way to fill the window removes more.
        run:
          python: print(max(p * @{s[1] * v[1]} + q * @{s[2] * v[2]} + r * @{s[3] * v[3]} / 2 for p in (0, 1) for q in (0, 1) for r in (0, 1) if 3 * p + 2 * q + 2 * r <= 4))
        steps:
          - title: Score each patch
            text: |
              P removes @{r[1]} and Q removes @{r[2]}. After halving, R removes @{r[3]}.
          - title: List the ways to fill the window
            text: |
              There is time for P alone, or for Q and R together.
          - title: Compare them
            text: |
              They remove @{r[1]} and @{r[2] + r[3]} points, so the best is @{max(r[1], r[2] + r[3])}.
        takeaway: When time is short, compare whole plans rather than single patches.
      - id: worst-data-loss
        title: The most data you could lose
        skill: 6
        kind: chain
        variants:
          - {R: 6, d: 2}
          - {R: 4, d: 1}
          - {R: 12, d: 4}
        prompt: |
          Your RPO is @{R} hours, even if the whole site is destroyed. Each snapshot is usable off site only @{plural(d, "hour")} after it is taken. What is the fewest evenly spaced snapshots a day that meets the RPO?
        number:
          answer: 24 / (R - d)
          slips:
            - value: 24 / R
              why: A snapshot that is still being copied is lost with the site.
        verify: 24 / answer + d <= R and 24 / (answer - 1) + d > R
        steps:
          - title: Find the worst moment for a disaster
            text: |
              It is just before a copy finishes. The last usable snapshot is then one interval plus @{plural(d, "hour")} old.
          - title: Fit that age inside the objective
            text: |
              The interval can be at most $@{R} - @{d} = @{R - d}$ hours.
          - title: Convert it to a daily count
            text: |
              That takes $24/@{R - d} = @{24 / (R - d)}$ snapshots.
        takeaway: A backup counts only once it is somewhere that the disaster cannot reach.
      - id: speed-for-an-rto
        title: Restoring in time
        skill: 6
        variants:
          - {T: 8, a: 2, b: 1, G: 1800}
          - {T: 4, a: 1.5, b: 0.5, G: 1080}
          - {T: 12, a: 3, b: 1, G: 7200}
        let:
          h: T - a - b
        prompt: |
          A service has an RTO of @{T} hours. Recovery means @{60 * a} minutes to ready a server, then restoring @{G} GB, then @{60 * b} minutes of checks. What restore speed is needed? Take 1 GB as 1000 MB.
        number:
          answer: 1000 * G / (3600 * h)
          unit: MB/s
          slips:
            - value: 1000 * G / (3600 * T)
              why: The setup and the checks use part of the allowed time.
        verify: near(a + G * 1000 / answer / 3600 + b, T)
        steps:
          - title: Find the time left for the restore
            text: |
              In hours, it is $@{T} - @{a} - @{b} = @{h}$.
          - title: Convert to matching units
            text: |
              You must move @{commas(1000 * G)} MB in @{commas(3600 * h)} seconds.
          - title: Find the rate
            text: |
              Dividing gives @{1000 * G / (3600 * h)} MB/s.
        takeaway: The recovery clock runs through every stage, not just the copying.
      - id: plan-against-objectives
        title: Judging a backup plan
        skill: 6
        variants:
          - {g: 24, t: 3, P: 4, T: 6, key: time}
          - {g: 2, t: 7, P: 8, T: 4, key: point}
          - {g: 6, t: 2, P: 8, T: 3, key: both}
        prompt: |
          A backup is safely stored every @{g} hours, with no copying delay. A full recovery takes @{t} hours. The RPO is @{P} hours and the RTO is @{T} hours. Which objectives does the plan meet?
        choice:
          pick: key
          options:
            - id: both
              text: Both of them
              why: One of the plan's two times is over its limit.
            - id: point
              text: Only the RPO
              why: The recovery does fit within the RTO.
            - id: time
              text: Only the RTO
              why: The backups are frequent enough for the RPO.
            - id: neither
              text: Neither of them
              why: At least one of the plan's two times is within its limit.
        run:
          python: print([["neither", "time"], ["point", "both"]][@{g} <= @{P}][@{t} <= @{T}])
        steps:
          - title: Pair each objective with the right number
            text: |
              Lost data depends on the gap between backups, and downtime depends on the recovery.
          - title: Test the recovery point
            text: |
              Up to @{g} hours of data can be lost against a limit of @{P}, so the RPO is @{g <= P ? "met" : "missed"}.
          - title: Test the recovery time
            text: |
              The outage lasts @{t} hours against a limit of @{T}, so the RTO is @{t <= T ? "met" : "missed"}.
        takeaway: More frequent backups improve the recovery point, and faster restores improve the recovery time.
