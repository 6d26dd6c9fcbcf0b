skills:
  - Classify variables, and read categories from tables and bar charts
  - Read shape, center and spread from a histogram, dotplot or stemplot
  - Work with means, medians and standard deviations as data or units change
  - Read a boxplot and apply the 1.5 × IQR rule
  - Compare two distributions from graphs and summary statistics
  - Place a value with a percentile or a z-score
lessons:
  - id: variables-and-graphs
    title: Variables and Their Graphs
    cards:
      - title: Labels, counts and measurements
        text: |
          An **observational unit** is the person or thing that is measured. A **categorical** variable puts each unit in a group, even if the label is a number. A **quantitative** variable is an amount: **discrete** if counted, **continuous** if measured on a scale with no gaps.

          A **relative frequency** is a count divided by the total, so the relative frequencies of all categories add to 1. Percents from groups of different sizes say nothing about counts until you multiply: 50% of 40 people is 20, but 25% of 200 people is 50.
      - title: The tail names the skew
        text: |
          Describe a quantitative distribution by its shape, center, spread and unusual values. It is **skewed right** if its long tail runs toward the large values, as here, and **skewed left** if the tail runs toward the small ones. The mean is usually pulled from the median toward the tail.

          A dotplot or stemplot keeps every value. A histogram shows only how many values fall in each interval, so it can bracket a mean or median but cannot give it exactly.
        figures:
          - alt: A histogram of 20 call lengths has bars of height 7, 6, 4, 2 and 1 over intervals of 2 minutes from 0 to 10.
            plot: |
              x 0..10 "Call length (min)" step=2
              y 0..8 "Calls" step=2
              axes height=120
              histogram 0..10 7 6 4 2 1 values
      - title: Count your way to a position
        text: |
          The median splits the ordered data in half. The quartiles $Q_1$ and $Q_3$ are the medians of the lower and upper halves.

          Take 20 calls with counts of 7, 6, 4, 2 and 1 in intervals of 2 minutes starting at 0. The running totals are 7, 13, 17, 19 and 20. The median averages the 10th and 11th calls, so it is between 2 and 4 minutes.

          Putting every call at its interval's left edge gives the smallest possible mean:
          $$\frac{0 + 12 + 16 + 12 + 8}{20} = 2.4$$
    problems:
      - id: shelter-records
        title: Parts of a shelter's data set
        skill: 1
        prompt: |
          An animal shelter keeps a spreadsheet with one row for each dog in its care. Match each item to its role in the data set.
        match:
          - left: Kennel number
            right: Categorical variable
            why: The number only names a place. An average kennel number would mean nothing.
          - left: Number of vet visits
            right: Discrete quantitative variable
            why: Visits are counted, so only whole numbers can occur.
          - left: Body mass
            right: Continuous quantitative variable
            why: Mass is measured, and it can lie anywhere between two other masses.
          - left: A dog
            right: Observational unit
            why: Each row describes one dog, and the variables are facts about it.
        steps:
          - title: Ask what one row describes
            text: |
              Each row is a dog, so dogs are the observational units. The other three items are columns, which are variables.
          - title: Test whether an average would make sense
            text: |
              A mean of 2.4 vet visits or 18.5 kg says something about the dogs. Kennel 20 is not twice kennel 10, so that number is only a label.
          - title: Separate counting from measuring
            text: |
              A dog has 2 visits or 3 with nothing between, so visits are discrete. Mass has no such gaps, so it is continuous.
        takeaway: A variable is quantitative only if its numbers are amounts, not labels.
      - id: missing-category
        title: A table with a missing entry
        skill: 1
        kind: chain
        variants:
          - {a: 0.42, b: 0.31, c: 0.15, k: 30}
          - {a: 0.35, b: 0.40, c: 0.17, k: 32}
          - {a: 0.28, b: 0.46, c: 0.20, k: 18}
        let:
          r: round(1 - a - b - c, 2)
          n: round(k / r)
        prompt: |
          Each student in a survey named one main way of getting to school. The table lists all four answers given.

          | Way | Relative frequency |
          |---|---|
          | Bus | @{a} |
          | Car | @{b} |
          | Walk | @{c} |
          | Bike | ? |

          Exactly @{k} students named the bike. How many named the bus?
        number:
          answer: round(a * n)
          slips:
            - value: n
              why: That is the size of the whole survey. Only @{pct(a)} of those students take the bus.
            - value: 100 * a
              why: That is the percent who take the bus. It would be the count only if 100 students were surveyed.
        verify: total = answer / a; near(answer + b * total + c * total + k, total)
        steps:
          - title: Fill in the missing share
            text: |
              Each student is in exactly one category, so the shares add to 1. The three shown add to @{fix(a + b + c, 2)}.
              $$1 - @{fix(a + b + c, 2)} = @{r}$$
          - title: Recover the number surveyed
            text: |
              The @{k} cyclists are @{pct(r)} of all $n$ students, so $@{r}n = @{k}$.
              $$n = \frac{@{k}}{@{r}} = @{n}$$
          - title: Turn the bus share into a count
            text: |
              A count is its relative frequency times the total.
              $$@{a} \times @{n} = @{round(a * n)}$$
        takeaway: One category with both a known count and a known share reveals the total.
      - id: repair-stemplot
        title: Describing a stemplot
        skill: 2
        prompt: |
          The stemplot shows the times, in minutes, that a shop took for 20 bicycle repairs.

          ```text
          1 | 2 4 5 7 8 8 9
          2 | 0 1 3 5 6 8
          3 | 1 4 7
          4 | 2 6
          5 | 3
          6 | 8
          Key: 3 | 1 is 31 minutes
          ```

          Which is the best description of the distribution?
        choice:
          right: Skewed right, with median 24 minutes
          wrong:
            - text: Skewed left, with median 24 minutes
              why: The data pile up at the low end, but skew is named for the tail, which runs toward the long times.
            - text: Skewed right, with median 40 minutes
              why: That center is halfway between 12 and 68. Sixteen of the 20 repairs took less than 40 minutes.
            - text: Skewed left, with median 18 minutes
              why: Both parts describe the pile at the low end. The time 18 is the most common one, and the tail points the other way.
        steps:
          - title: Find which way the data thin out
            text: |
              The rows hold 7, 6, 3, 2, 1 and 1 leaves. The tail stretches toward the large times, so the skew is to the right.
          - title: Count to the middle
            text: |
              With 20 values, the median averages the 10th and 11th. The first row uses up 7, so these are the third and fourth leaves on stem 2: 23 and 25.
          - title: Average the middle pair
            text: |
              Ten repairs lie on each side of
              $$\frac{23 + 25}{2} = 24\ \text{min}$$
        takeaway: Skew follows the tail, and the median follows the count of values, not the length of the scale.
      - id: two-branches-bars
        title: Percents from two library branches
        skill: 1
        kind: chain
        prompt: |
          A library asked 200 patrons at its North branch and 500 patrons at its South branch to choose one favorite book format. Which statement is supported by the bar chart?
        figures:
          - alt: At North, 40% chose print, 30% e-books and 30% audio. At South, 20% chose print, 30% e-books and 50% audio.
            plot: |
              categories "Print" "E-book" "Audio"
              y 0..60 "Percent of branch" step=10
              bars 40 30 30 "North" values
              bars 20 30 50 "South" values
        choice:
          right: More patrons chose print at South than at North
          wrong:
            - text: Equally many chose e-books at the two branches
              why: The percents are equal, but 30% of 200 is 60 and 30% of 500 is 150.
            - text: Twice as many chose print at North as at South
              why: North's percent is twice South's, but it is a percent of a much smaller group.
            - text: Of all 700 patrons asked, 30% chose print
              why: That averages 40% and 20% as if the branches were the same size. The true share is 180 of 700, about 26%.
        steps:
          - title: Check what the heights measure
            text: |
              Each bar is a percent of its own branch. The statements are about numbers of patrons or about both branches together, so heights alone cannot settle them.
          - title: Convert every bar to a count
            text: |
              Take North's percents of 200 and South's of 500.

              | Format | North | South |
              |---|---|---|
              | Print | 80 | 100 |
              | E-book | 60 | 150 |
              | Audio | 60 | 250 |
          - title: Compare the counts
            text: |
              South's print bar is half as tall, yet it stands for 100 patrons against North's 80. Overall, print has a share of $180/700 \approx 0.26$.
        takeaway: When groups differ in size, a shorter percent bar can stand for more people.
      - id: quartile-from-histogram
        title: Locating a quartile in a histogram
        skill: 2
        variants:
          - {h: [13, 11, 8, 4, 3, 1]}
          - {h: [6, 14, 13, 15, 8, 4]}
          - {h: [2, 4, 9, 11, 8, 14]}
        let:
          n: sum(h)
          c: cumsum(h)
          b1: count(filter(c, f(v) = v < n / 4))
          b2: count(filter(c, f(v) = v < n / 2))
          b3: count(filter(c, f(v) = v < 3 * n / 4))
        prompt: |
          The histogram shows how long each of @{n} visitors stayed at a museum exhibit. Which interval contains the third quartile of the times?
        figures:
          - alt: A histogram with six intervals of 10 minutes from 0 to 60. From left to right the counts are @{h}.
            plot: |
              x 0..60 "Time (min)" step=10
              y 0..18 "Visitors" step=3
              histogram 0..60 @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} @{h[6]} values
        choice:
          show: '@{it} to @{it + 10} minutes'
          right: {value: 10 * b3}
          wrong:
            - value: 10 * b2
              why: That interval holds the median, which has only half of the times below it.
            - value: 10 * b1
              why: That counts three quarters of the way from the top, which finds the first quartile.
            - value: '40'
              why: That is three quarters of the way along the axis. A quartile counts visitors, not minutes.
        verify: j = answer / 10 + 1; above = sumOf(f(k) = h[k], j, 6); above > sum(h) / 4 and above - h[j] < sum(h) / 4
        steps:
          - title: Work out the quartile's position
            text: |
              Three quarters of the visitors lie below $Q_3$, and $0.75 \times @{n} = @{0.75 * n}$. So $Q_3$ is between the @{ordinal(0.75 * n)} and @{ordinal(0.75 * n + 1)} times in order.
          - title: Keep a running total of the bars
            text: |
              Adding the heights from the left gives @{c}.
          - title: Find the bar that passes that position
            text: |
              Only @{c[b3]} times are under @{10 * b3} minutes, but @{c[b3 + 1]} are under @{10 * b3 + 10}. Both of the needed times lie from @{10 * b3} to @{10 * b3 + 10} minutes.
        takeaway: To place a quartile in a histogram, add up bar heights until you pass its position.
      - id: possible-centers
        title: Centers that a histogram allows
        skill: 2
        kind: chain
        variants:
          - {h: [18, 8, 6, 5, 3], ok: [13, 17], w1: [8, 14], w2: [25, 20], w3: [16, 24]}
          - {h: [3, 5, 6, 8, 18], ok: [37, 33], w1: [43, 36], w2: [25, 30], w3: [34, 26]}
          - {h: [21, 11, 8, 6, 4], ok: [14, 18], w1: [7, 15], w2: [24, 21], w3: [17, 25]}
        let:
          n: sum(h)
          c: cumsum(h)
          edge: 10 * count(filter(c, f(v) = v < n / 2))
          S: h * [0, 10, 20, 30, 40]
        prompt: |
          The histogram shows the heights of the @{n} trees on a forest plot. Each interval includes its left endpoint but not its right. Which of these could be the median and mean height?
        figures:
          - alt: A histogram with five intervals of 10 feet from 0 to 50. From left to right the counts are @{h}.
            plot: |
              x 0..50 "Height (ft)" step=10
              y 0..25 "Trees" step=5
              histogram 0..50 @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} values
        choice:
          show: 'Median @{it[1]} ft, mean @{it[2]} ft'
          right: {value: ok}
          wrong:
            - value: w1
              why: That puts the median in the tallest bar, but that bar holds only @{max(h)} of the @{n} trees, fewer than half.
            - value: w2
              why: That puts the median in the middle of the axis. The middle trees are between @{edge} and @{edge + 10} ft.
            - value: w3
              why: The tail does pull the mean that way, but not so far. The bars force it between @{S / n} and @{S / n + 10} ft.
        verify: j = floor(answer[1] / 10) + 1; upto = sumOf(f(k) = h[k], 1, j); mid = sumOf(g(k) = h[k] * (10 * k - 5), 1, 5) / sum(h); upto > sum(h) / 2 and upto - h[j] < sum(h) / 2 and abs(answer[2] - mid) < 5
        steps:
          - title: Find the interval that holds the median
            text: |
              The running totals are @{c}. The @{ordinal(n / 2)} and @{ordinal(n / 2 + 1)} trees are both from @{edge} to @{edge + 10} ft, which leaves two candidates.
          - title: Find the smallest possible mean
            text: |
              Put every tree at the left edge of its bar. The five bars then contribute 0, @{10 * h[2]}, @{20 * h[3]}, @{30 * h[4]} and @{40 * h[5]} ft.
              $$\frac{@{S}}{@{n}} = @{S / n}\ \text{ft}$$
          - title: Bound the mean from above
            text: |
              No tree is 10 ft above its left edge, so the mean is under @{S / n + 10} ft. A mean of @{ok[2]} ft is within these limits, and @{w3[2]} ft is not.
        takeaway: Skew suggests which side of the median the mean is on, and the bar edges limit how far it can go.
  - id: summaries-and-boxplots
    title: Summary Statistics and Boxplots
    cards:
      - title: Standard deviation is a typical distance
        text: |
          The sample standard deviation measures how far values typically lie from their mean $\bar{x}$.
          $$s = \sqrt{\frac{\sum (x - \bar{x})^2}{n - 1}}$$
          The values 2, 5 and 8 have mean 5 and deviations of −3, 0 and 3.
          $$s = \sqrt{\frac{9 + 0 + 9}{2}} = 3$$
          The mean and $s$ use the size of every value, so one extreme value can move them a long way. The median and the **interquartile range**, $\text{IQR} = Q_3 - Q_1$, depend on order and are **resistant**.
      - title: Shifting and scaling
        text: |
          **Adding** a constant to every value slides the whole distribution. The mean, median and quartiles move, but the standard deviation, IQR and range do not.

          **Multiplying** by a positive constant stretches it, so measures of center and of spread are all multiplied.

          Temperatures with mean 20 °C and standard deviation 5 °C are converted by $F = 1.8C + 32$. The new mean is $1.8(20) + 32 = 68$ °F, and the new standard deviation is only $1.8(5) = 9$ °F.
      - title: Boxplots and fences
        text: |
          The quartiles and median cut the data into four parts with equal **counts**, whatever their lengths. A value is an **outlier** if it lies more than $1.5 \times \text{IQR}$ beyond the nearer quartile.

          Here $Q_1 = 10$ and $Q_3 = 16$, so the fences are $10 - 9 = 1$ and $16 + 9 = 25$. The value 29 gets its own mark. Each whisker stops at the most extreme data value inside its fence, here 5 and 22.
        figures:
          - alt: A boxplot with whiskers from 5 to 22, quartiles 10 and 16, median 12 and an outlier at 29.
            plot: |
              x 0..30 "Value" step=5
              box 5 10 12 16 22 outliers=29
    problems:
      - id: nest-standard-deviation
        title: Spread of five counts
        skill: 3
        variants:
          - {xs: [4, 7, 8, 10, 11]}
          - {xs: [12, 15, 15, 18, 25]}
          - {xs: [3, 5, 9, 11, 12]}
        let:
          m: sum(xs) / 5
          d: xs - m
          q: d .^ 2
        prompt: |
          A biologist counts the sea turtle nests on a random sample of five beaches: @{xs}. What is the sample standard deviation of the counts?
        number:
          answer: sqrt(sum(q) / 4)
          decimals: 2
          slips:
            - value: sqrt(sum(q) / 5)
              why: That divides by 5. A sample standard deviation divides by $n - 1$, which is 4.
            - value: sum(q) / 4
              why: That is the variance, in squared units. Its square root is the standard deviation.
        verify: near(40 * answer^2, sumOf(f(j) = sum((xs - xs[j]) .^ 2), 1, 5))
        steps:
          - title: Measure each count from the mean
            text: |
              The mean is $@{sum(xs)}/5 = @{m}$ nests, so the deviations are @{d}.
          - title: Square and add the deviations
            text: |
              The deviations themselves cancel to 0. Squaring keeps that from happening.
              $$@{q[1]} + @{q[2]} + @{q[3]} + @{q[4]} + @{q[5]} = @{sum(q)}$$
          - title: Divide and take the root
            text: |
              These beaches are a sample, so divide by $5 - 1 = 4$. The root brings the unit back to nests.
              $$s = \sqrt{\frac{@{sum(q)}}{4}} \approx @{fix(sqrt(sum(q) / 4), 2)}$$
        takeaway: The standard deviation is a typical distance from the mean, in the data's own units.
      - id: rank-dotplots
        title: Ranking three dotplots
        skill: 2
        prompt: |
          Ten tasters rated each of three sauces from 1 to 5. Order the sauces by the standard deviation of their ratings, smallest first.
        figures:
          - alt: Sauce P has two ratings at each of 1, 2, 3, 4 and 5.
            plot: |
              x 0..6 "Sauce P" ticks=1,2,3,4,5
              y 0..5 hidden
              axes height=60 nogrid
              scatter 1,1 1,2 2,1 2,2 3,1 3,2 4,1 4,2 5,1 5,2
          - alt: Sauce Q has four ratings of 1, one of 2, one of 4 and four of 5.
            plot: |
              x 0..6 "Sauce Q" ticks=1,2,3,4,5
              y 0..5 hidden
              axes height=60 nogrid
              scatter 1,1 1,2 1,3 1,4 2,1 4,1 5,1 5,2 5,3 5,4
          - alt: Sauce R has one rating of 1, two of 2, four of 3, two of 4 and one of 5.
            plot: |
              x 0..6 "Sauce R" ticks=1,2,3,4,5
              y 0..5 hidden
              axes height=60 nogrid
              scatter 1,1 2,1 2,2 3,1 3,2 3,3 3,4 4,1 4,2 5,1
        order:
          - text: Sauce R
            why: Eight of its ten ratings are within 1 point of the mean.
          - text: Sauce P
            why: Level stacks do not mean little spread. Four of its ratings are 2 points from the mean, against two for R.
          - text: Sauce Q
            why: Eight of its ratings are a full 2 points from the mean.
        verify: std([1,2,2,3,3,3,3,4,4,5]) < std([1,1,2,2,3,3,4,4,5,5]) and std([1,1,2,2,3,3,4,4,5,5]) < std([1,1,1,1,2,4,5,5,5,5])
        steps:
          - title: Locate each mean
            text: |
              All three plots are symmetric about 3, so each mean is 3. Each range is 4, so the range cannot separate them.
          - title: See how far the dots sit from it
            text: |
              R crowds its dots at the mean, P spreads them evenly, and Q pushes them to the ends.
          - title: Confirm with squared deviations
            text: |
              A rating of 1 or 5 contributes 4, and a rating of 2 or 4 contributes 1. The totals are $2(4) + 4 = 12$ for R, $4(4) + 4 = 20$ for P and $8(4) + 2 = 34$ for Q.
        takeaway: Standard deviation measures sideways distance from the mean, not how uneven the stacks are.
      - id: whisker-end
        title: Where a whisker stops
        skill: 4
        variants:
          - {q1: 22, md: 28, q3: 36, top: [44, 48, 54, 61, 75]}
          - {q1: 30, md: 35, q3: 46, top: [52, 57, 66, 73, 90]}
          - {q1: 15, md: 19, q3: 27, top: [33, 36, 43, 47, 58]}
        let:
          r: q3 - q1
          fence: q3 + 1.5 * r
        prompt: |
          The commute times of 40 nurses have first quartile @{q1}, median @{md} and third quartile @{q3} minutes. The five longest times are @{top}. A boxplot is drawn with outliers marked separately by the $1.5 \times \text{IQR}$ rule. Where does its upper whisker end?
        choice:
          show: 'At @{it} minutes'
          right: {value: 'top[3]'}
          wrong:
            - value: fence
              why: That is the fence. It decides which times are outliers, but a whisker ends at an actual data value.
            - value: top[5]
              why: That is the maximum, which is beyond the fence at @{fence} and is marked separately.
            - value: top[2]
              why: That comes from measuring the fence from the median, which gives @{md + 1.5 * r}. It is measured from the third quartile.
        verify: answer == max(filter(top, f(v) = (v - q3) / (q3 - q1) <= 1.5))
        steps:
          - title: Find the length of the box
            text: |
              The IQR spans the middle half of the commutes: $@{q3} - @{q1} = @{r}$ minutes.
          - title: Set the upper fence
            text: |
              Go one and a half box lengths past the top of the box.
              $$@{q3} + 1.5(@{r}) = @{fence}$$
          - title: Find the last time inside the fence
            text: |
              The times @{top[4]} and @{top[5]} exceed @{fence}, so they are outliers. The whisker reaches the longest remaining time, @{top[3]} minutes.
        takeaway: A whisker ends at the most extreme value that is not an outlier, and the fence itself is not drawn.
      - id: plumber-bills
        title: From job times to bills
        skill: 3
        kind: chain
        variants:
          - {b: 45, r: 90, m: 80, s: 24}
          - {b: 60, r: 120, m: 50, s: 15}
          - {b: 40, r: 75, m: 92, s: 28}
        let:
          k: r / 60
        prompt: |
          A plumber's jobs last month had a mean length of @{m} minutes and a standard deviation (SD) of @{s} minutes. Each bill was a \$@{b} service fee plus \$@{r} per hour, charged for the exact time worked. What are the mean and SD of the bills?
        choice:
          show: 'Mean @{money(it[1], 0)}, SD @{money(it[2], 0)}'
          right: {value: '[b + k * m, k * s]'}
          wrong:
            - value: '[b + k * m, b + k * s]'
              why: That adds the fee to the SD. A fee that is on every bill does not spread the bills apart.
            - value: '[b + k * m, s]'
              why: That leaves the SD unchanged. Adding does not affect spread, but multiplying by the rate does.
            - value: '[k * m, k * s]'
              why: That drops the fee from both. It has no effect on the SD, but it raises the mean.
        verify: bills = b + r * [m - s, m, m + s] / 60; near(answer, [mean(bills), std(bills)])
        steps:
          - title: Write a bill in terms of minutes
            text: |
              The rate is $@{r}/60 = @{k}$ dollars a minute, so a job of $t$ minutes costs $@{b} + @{k}t$ dollars.
          - title: Put the mean through the whole rule
            text: |
              A measure of center responds to both the stretch and the shift.
              $$@{b} + @{k}(@{m}) = @{money(b + k * m, 0)}$$
          - title: Apply only the stretch to the spread
            text: |
              The fee cancels when one bill is subtracted from another, so only the rate affects distances from the mean.
              $$@{k}(@{s}) = @{money(k * s, 0)}$$
        takeaway: Multiplying changes both center and spread, but adding changes only the center.
      - id: corrected-entry
        title: Correcting a mistyped value
        skill: 3
        kind: chain
        variants:
          - {n: 20, m: 64, md: 52, bad: 270, good: 72}
          - {n: 25, m: 58, md: 47, bad: 360, good: 63}
          - {n: 30, m: 75, md: 60, bad: 480, good: 84}
        let:
          T: n * m - bad + good
          drop: (bad - good) / n
        prompt: |
          The recorded masses of @{n} sheep have mean @{m} kg and median @{md} kg. The farmer then finds that the largest entry, @{bad} kg, was mistyped and should be @{good} kg. Several sheep have masses between @{md} and @{good} kg. What are the mean and median after the correction?
        choice:
          show: 'Mean @{fix(it[1], 1)} kg, median @{fix(it[2], 1)} kg'
          right: {value: '[T / n, md]'}
          wrong:
            - value: '[T / n, md - drop]'
              why: That lowers the median along with the mean. The corrected entry stays in the upper half, so the middle is untouched.
            - value: '[(n * m - bad) / (n - 1), md]'
              why: That mean comes from deleting the sheep. Its true mass of @{good} kg belongs in the total.
            - value: '[(n * m - bad) / n, md - bad / n]'
              why: That removes @{bad} kg without putting @{good} kg back, and it treats the median as if it depended on the total.
        verify: near(answer[1], ((n - 1) * (m - (bad - m) / (n - 1)) + good) / n) and good > md and answer[2] == md
        steps:
          - title: Recover the recorded total
            text: |
              A mean is a total shared equally, so the entries added to $@{n} \times @{m} = @{n * m}$ kg.
          - title: Swap the entry and average again
            text: |
              There are still @{n} sheep.
              $$\frac{@{n * m} - @{bad} + @{good}}{@{n}} \approx @{fix(T / n, 1)}\ \text{kg}$$
          - title: See whether the middle of the list moved
            text: |
              At @{good} kg the sheep is still heavier than several sheep that are above the median. The same sheep occupy the middle of the ordered list, so the median stays at @{md} kg.
        takeaway: Changing one value always moves the mean, but it moves the median only if it disturbs the middle of the list.
      - id: count-from-boxplot
        title: Counting values in a boxplot
        skill: 4
        kind: chain
        variants:
          - {n: 80, lo: 5, q1: 15, md: 20, q3: 30, hi: 45, o1: 60, o2: 75}
          - {n: 60, lo: 5, q1: 20, md: 30, q3: 35, hi: 50, o1: 65, o2: 75}
          - {n: 120, lo: 10, q1: 20, md: 25, q3: 35, hi: 50, o1: 60, o2: 70}
        prompt: |
          The boxplot summarizes the lengths of @{n} podcast episodes, no two of them equal. Outliers are marked separately. How many episodes are longer than @{md} minutes but no longer than @{hi} minutes?
        figures:
          - alt: A boxplot with whiskers from @{lo} to @{hi}, quartiles @{q1} and @{q3}, median @{md}, and outliers at @{o1} and @{o2}.
            plot: |
              x 0..80 "Length (min)" step=10
              box @{lo} @{q1} @{md} @{q3} @{hi} outliers=@{o1},@{o2}
        choice:
          show: '@{it}'
          right: {value: n / 2 - 2}
          wrong:
            - value: n / 2
              why: That is the whole upper half, which includes the two outliers beyond @{hi} minutes.
            - value: (n - 2) / 2
              why: That sets the outliers aside and halves the rest. The median was found with the outliers included, and both are above it.
            - value: round(n * (hi - md) / (o2 - lo))
              why: That shares out the episodes by length along the axis. The sections of a boxplot are set by counts, not lengths.
        verify: answer == countOf(f(k) = k > median(1:n), 1, n - 2)
        steps:
          - title: Identify the two landmarks
            text: |
              The line inside the box is at @{md} minutes, so that is the median. The upper whisker ends at @{hi} minutes, the longest episode that is not an outlier.
          - title: Count the episodes above the median
            text: |
              The median of @{n} different lengths falls between the middle two, so exactly $@{n}/2 = @{n / 2}$ episodes are longer.
          - title: Remove those past the whisker
            text: |
              The marks at @{o1} and @{o2} minutes are two members of that upper half. That leaves $@{n / 2} - 2 = @{n / 2 - 2}$ episodes.
        takeaway: Outliers are drawn apart, but they still count in their quarter of the data.
  - id: comparing-and-standing
    title: Comparisons and Relative Standing
    cards:
      - title: Compare like with like
        text: |
          To compare two distributions, compare their centers, spreads, shapes and outliers. Parallel boxplots also let you match a landmark of one group with a different landmark of the other.

          Here the first quartile of B equals the median of A. About 75% of B lies above 20, against about 50% of A. A boxplot shows neither the size of a group nor its mean, though a mean well above the median in a summary table suggests skew to the right.
        figures:
          - alt: Group A has five-number summary 5, 15, 20, 25, 35. Group B has 10, 20, 30, 35, 45.
            plot: |
              x 0..50 "Value" step=10
              box 5 15 20 25 35 "A"
              box 10 20 30 35 45 "B"
      - title: Percentiles count
        text: |
          The **percentile** of a value is the percent of the data that is less than or equal to it. If 18 of 24 runners are no older than Dev, his age is at the 75th percentile, since $18/24 = 0.75$.

          A percentile belongs to one group. To place a value in a combined group, go back to counts, add them, and divide by the combined size.
      - title: A z-score measures distance
        text: |
          A **z-score** says how many standard deviations a value is above or below the mean.
          $$z = \frac{x - \mu}{\sigma} \qquad x = \mu + z\sigma$$
          With mean 50 and standard deviation 8, a value of 38 has
          $$z = \frac{38 - 50}{8} = -1.5$$
          A z-score has no units, so it compares values on different scales, and it needs no particular shape. Decide from the context whether high or low is better.
    problems:
      - id: equivalent-score
        title: Matching scores on two tests
        skill: 6
        variants:
          - {v: 83, m1: 71, s1: 8, m2: 240, s2: 30}
          - {v: 58, m1: 64, s1: 12, m2: 150, s2: 18}
          - {v: 77, m1: 65, s1: 10, m2: 320, s2: 45}
        let:
          z: (v - m1) / s1
        prompt: |
          A college's old placement test had mean @{m1} and standard deviation @{s1}. Its new test has mean @{m2} and standard deviation @{s2}. What score on the new test has the same z-score as @{v} on the old one?
        number:
          answer: m2 + z * s2
          slips:
            - value: m2 + v - m1
              why: That keeps the same number of points from the mean. A point means less on the new test, whose scores are more spread out.
            - value: m2 - z * s2
              why: That is the right distance on the wrong side of the mean.
        verify: near(normalCdf(answer, m2, s2), normalCdf(v, m1, s1))
        steps:
          - title: Standardize the old score
            text: |
              Measure its distance from the old mean in old standard deviations.
              $$z = \frac{@{v} - @{m1}}{@{s1}} = @{z}$$
          - title: Convert that distance to new points
            text: |
              One standard deviation is now @{s2} points, so the score differs from the mean by $@{z} \times @{s2} = @{z * s2}$.
          - title: Start from the new mean
            text: |
              The sign keeps the score @{z > 0 ? "above" : "below"} average, as the old one was.
              $$@{m2} @{signed(z * s2)} = @{m2 + z * s2}$$
        takeaway: Equal standing means the same number of standard deviations from the mean, not the same number of points.
      - id: battery-boxplots
        title: Two brands of battery
        skill: 5
        prompt: |
          The boxplots show the lifetimes of samples of two brands of battery. Which statement is supported by the plots?
        figures:
          - alt: Brand J has five-number summary 10, 25, 30, 40, 60 hours. Brand K has 25, 40, 55, 60, 70 hours.
            plot: |
              x 0..80 "Lifetime (hours)" step=10
              box 10 25 30 40 60 "J"
              box 25 40 55 60 70 "K"
        choice:
          right: About 75% of K outlasted the third quartile of J
          wrong:
            - text: More K batteries than J batteries lasted over 40 hours
              why: A greater share of K did, but boxplots do not show sample sizes, so the counts are unknown.
            - text: J has both the larger range and the larger IQR
              why: J has the larger range, 50 against 45, but its IQR is 15 against 20 for K.
            - text: About half of K outlasted every J battery
              why: The longest J lifetime, 60 hours, is the third quartile of K. Only about a quarter of K lies above it.
        steps:
          - title: Read the five landmarks of each plot
            text: |
              For J they are 10, 25, 30, 40 and 60 hours. For K they are 25, 40, 55, 60 and 70 hours.
          - title: Look for landmarks that line up
            text: |
              The top of J's box and the bottom of K's box are both at 40 hours. So the third quartile of J is the first quartile of K.
          - title: Turn the landmark into a share
            text: |
              About three quarters of a sample lies above its first quartile, so about 75% of K lasted beyond 40 hours. The plots give this share, but no count.
        takeaway: Boxplots compare shares, centers and spreads, but comparing counts also takes the sample sizes.
      - id: combined-percentile
        title: A percentile in a merged group
        skill: 6
        kind: chain
        variants:
          - {n1: 100, p1: 90, n2: 300, p2: 62}
          - {n1: 150, p1: 80, n2: 350, p2: 50}
          - {n1: 240, p1: 75, n2: 60, p2: 95}
        let:
          a: n1 * p1 / 100
          b: n2 * p2 / 100
          N: n1 + n2
        prompt: |
          Two companies merge. A salary of \$70,000 is at the @{ordinal(p1)} percentile among the @{n1} employees of one company, and at the @{ordinal(p2)} percentile among the @{n2} employees of the other. No salaries change. At what percentile is \$70,000 in the merged company?
        choice:
          show: 'The @{ordinal(round(it))}'
          right: {value: 100 * (a + b) / N}
          wrong:
            - value: (p1 + p2) / 2
              why: That averages the two percentiles, which works only when the companies are the same size.
            - value: (n2 * p1 + n1 * p2) / N
              why: That weights each percentile by the size of the other company.
            - value: 100 - 100 * (a + b) / N
              why: That is the percent who earn more. A percentile counts those at or below the value.
        verify: near(n1 * (p1 - answer), n2 * (answer - p2))
        steps:
          - title: Turn each percentile into a head count
            text: |
              A percentile is the percent of employees who earn that salary or less.
              $$\begin{aligned} @{p1 / 100}(@{n1}) &= @{a} \\ @{p2 / 100}(@{n2}) &= @{b} \end{aligned}$$
          - title: Divide by the merged workforce
            text: |
              Counts can be added, although percents of different totals cannot.
              $$\frac{@{a} + @{b}}{@{N}} = @{(a + b) / N}$$
          - title: Check which way it leans
            text: |
              The @{ordinal(round(100 * (a + b) / N))} percentile lies between the two given, closer to that of the company with @{max(n1, n2)} employees.
        takeaway: To combine percentiles, go back to counts of values at or below the mark.
      - id: best-swim-event
        title: A swimmer's strongest event
        skill: 6
        variants:
          - {t: [57, 64, 72, 70], key: free}
          - {t: [58, 61, 70, 67], key: back}
          - {t: [59, 65, 71, 61], key: fly}
        let:
          z: (t - [60, 68, 78, 65]) ./ [2, 4, 5, 2.5]
        prompt: |
          The table gives Noor's times in four swimming events, with the mean and standard deviation (SD) for her league. All are in seconds. Judged by z-scores, in which event did she perform best relative to the league?

          | Event | Noor | Mean | SD |
          |---|---|---|---|
          | Freestyle | @{t[1]} | 60 | 2 |
          | Backstroke | @{t[2]} | 68 | 4 |
          | Breaststroke | @{t[3]} | 78 | 5 |
          | Butterfly | @{t[4]} | 65 | 2.5 |
        choice:
          pick: key
          options:
            - id: free
              text: Freestyle
              why: The whole league is fastest in freestyle, so raw times mislead. Her z-score there is @{fix(z[1], 2)}, and the best swim has the lowest z-score.
            - id: back
              text: Backstroke
              why: She beat the mean there, but only by @{fix(-z[2], 2)} standard deviations.
            - id: breast
              text: Breaststroke
              why: She beat the mean by the most seconds there, but times vary most in that event, so her z-score is only @{fix(z[3], 2)}.
            - id: fly
              text: Butterfly
              why: That is her highest z-score. For a race time, above the mean is slower than average.
        verify: 'faster = [normalCdf(t[1], 60, 2), normalCdf(t[2], 68, 4), normalCdf(t[3], 78, 5), normalCdf(t[4], 65, 2.5)]; faster[answer == "free" ? 1 : answer == "back" ? 2 : answer == "breast" ? 3 : 4] == min(faster)'
        steps:
          - title: Decide which direction is better
            text: |
              A shorter time wins a race, so her best event has the most negative z-score.
          - title: Standardize each time
            text: |
              Subtract the event's mean and divide by its SD. In the table's order,
              $$\begin{aligned} (@{t[1]} - 60)/2 &= @{z[1]} \\ (@{t[2]} - 68)/4 &= @{z[2]} \\ (@{t[3]} - 78)/5 &= @{z[3]} \\ (@{t[4]} - 65)/2.5 &= @{z[4]} \end{aligned}$$
          - title: Pick the lowest
            text: |
              In the @{key == "free" ? "freestyle" : key == "back" ? "backstroke" : "butterfly"} she was @{-min(z)} standard deviations faster than the league mean, her largest margin on this common scale.
        takeaway: Compare results by z-score, and let the context say whether low or high is good.
      - id: rent-summaries
        title: Two towns in a summary table
        skill: 5
        kind: chain
        variants:
          - {A: [550, 900, 1000, 1100, 1350], B: [500, 800, 1050, 1400, 2200], key: first}
          - {A: [450, 850, 1100, 1450, 2300], B: [800, 1000, 1100, 1200, 1550], key: second}
          - {A: [550, 1000, 1150, 1250, 1500], B: [700, 900, 1050, 1300, 1950], key: both}
        let:
          ra: A[4] - A[2]
          rb: B[4] - B[2]
        prompt: |
          The table summarizes monthly rents, in dollars, for samples of apartments in two towns.

          | | Alder | Birch |
          |---|---|---|
          | Minimum | @{A[1]} | @{B[1]} |
          | $Q_1$ | @{A[2]} | @{B[2]} |
          | Median | @{A[3]} | @{B[3]} |
          | $Q_3$ | @{A[4]} | @{B[4]} |
          | Maximum | @{A[5]} | @{B[5]} |

          By the $1.5 \times \text{IQR}$ rule, which samples contain at least one outlier?
        choice:
          pick: key
          shuffle: false
          options:
            - id: first
              text: Alder only
              why: That misses Birch's maximum of @{B[5]}, which is above its own upper fence of @{B[4] + 1.5 * rb}.
            - id: second
              text: Birch only
              why: That looks only at high rents. Alder's minimum of @{A[1]} is below its lower fence of @{A[2] - 1.5 * ra}.
            - id: both
              text: Both towns
              why: 'A wide range need not hold an outlier. @{ra > rb ? "Alder" : "Birch"} has an IQR of @{max(ra, rb)}, which puts its fences beyond all its rents.'
            - id: neither
              text: Neither town
              why: 'A narrow range can still hold an outlier. @{ra < rb ? "Alder" : "Birch"} has an IQR of only @{min(ra, rb)}, and one of its extremes is outside its fences.'
        verify: 'out(v) = max(v[2] - v[1], v[5] - v[4]) / (v[4] - v[2]) > 1.5; answer == (out(A) ? (out(B) ? "both" : "first") : (out(B) ? "second" : "neither"))'
        steps:
          - title: Build Alder's fences from its own quartiles
            text: |
              Its IQR is $@{A[4]} - @{A[2]} = @{ra}$.
              $$\begin{aligned} @{A[2]} - 1.5(@{ra}) &= @{A[2] - 1.5 * ra} \\ @{A[4]} + 1.5(@{ra}) &= @{A[4] + 1.5 * ra} \end{aligned}$$
          - title: Build Birch's fences
            text: |
              Its IQR is $@{B[4]} - @{B[2]} = @{rb}$.
              $$\begin{aligned} @{B[2]} - 1.5(@{rb}) &= @{B[2] - 1.5 * rb} \\ @{B[4]} + 1.5(@{rb}) &= @{B[4] + 1.5 * rb} \end{aligned}$$
          - title: Test both extremes of each sample
            text: |
              A sample has an outlier exactly when its minimum or maximum is outside a fence. Alder runs from @{A[1]} to @{A[5]}, so it has @{key == "second" ? "no outlier" : "a low outlier"}. Birch runs from @{B[1]} to @{B[5]}, so it has @{key == "first" ? "no outlier" : "a high outlier"}.
        takeaway: An outlier is unusual for its own group, so the tighter group can have one when the wider group does not.
      - id: third-z-score
        title: Working back from two z-scores
        skill: 6
        kind: chain
        variants:
          - {a: 46, za: -1.5, b: 70, zb: 0.5, c: 88}
          - {a: 51, za: -0.5, b: 66, zb: 2.0, c: 45}
          - {a: 38, za: -2.0, b: 73, zb: 0.5, c: 87}
        let:
          s: (b - a) / (zb - za)
          m: a - za * s
        prompt: |
          In a study of lake trout, a fish @{a} cm long has a z-score of $@{za}$, and a fish @{b} cm long has a z-score of $@{zb}$. What is the z-score of a fish in the study that is @{c} cm long?
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: (c - m) / s}
          wrong:
            - value: (c - (a + b) / 2) / s
              why: That puts the mean halfway between the two fish, but their z-scores are not equal and opposite.
            - value: (c - b) / s
              why: That measures from the @{b} cm fish. A z-score measures from the mean.
            - value: zb + (c - b) * abs(zb + za) / (b - a)
              why: That takes the two fish to be @{fix(abs(zb + za), 1)} standard deviations apart. They are on opposite sides of the mean, so the distances add.
        verify: near((answer - za) / (c - a), (zb - za) / (b - a))
        steps:
          - title: Compare the gap in length with the gap in z
            text: |
              The two fish differ by @{b - a} cm, and by $@{zb} - (@{za}) = @{zb - za}$ standard deviations.
              $$s = \frac{@{b - a}}{@{zb - za}} = @{s}\ \text{cm}$$
          - title: Step back to the mean
            text: |
              The @{b} cm fish is @{zb} standard deviations above the mean.
              $$\bar{x} = @{b} - @{zb}(@{s}) = @{m}\ \text{cm}$$
          - title: Standardize the third length
            text: |
              It is measured from the same mean with the same standard deviation.
              $$z = \frac{@{c} - @{m}}{@{s}} = @{fix((c - m) / s, 2)}$$
        takeaway: Two values with known z-scores fix both the standard deviation and the mean.
