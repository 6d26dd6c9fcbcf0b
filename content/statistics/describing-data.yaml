skills:
  - Read a distribution's shape from a histogram
  - Predict what extreme values do to the mean and median
  - Calculate a sample standard deviation
  - Compare values from different groups with z-scores
  - Find quartiles and flag outliers
  - Compare groups from their box plots
lessons:
  - id: shape-and-center
    title: Shape and Center
    cards:
      - title: What a histogram shows
        text: |
          A histogram cuts a scale into equal **bins** and shows how many values fall in each. A distribution is **skewed** toward its longer tail, so this one is skewed right. It is **symmetric** if its halves mirror each other, **bimodal** if it has two separate peaks, and **uniform** if its bars are about level.

          The bin width is a choice. Merging neighboring bins adds their counts, which smooths away noise but can also hide real features.
        figures:
          - alt: A histogram of hospital stays has counts of 9, 14, 8, 4, 2 and 1 in bins of 2 days from 0 to 12.
            plot: |
              x 0..12 "Stay (days)" step=2
              y 0..16 "Patients" step=4
              axes height=110
              histogram 0..12 9 14 8 4 2 1
      - title: Two kinds of center
        text: |
          The **mean** is the total divided by the count, and it is the point where a histogram would balance. The **median** is the middle value in order, or the average of the middle two.

          The values 3, 4, 5, 6 and 7 have mean 5 and median 5. Change the 7 to 47, and the mean jumps to $65/5 = 13$ while the median stays at 5.

          The median is **resistant**, because it depends on order and not on how far out the extremes lie. A long tail usually pulls the mean toward itself.
    problems:
      - id: name-the-shape
        title: The shape of a set of visits
        skill: 1
        variants:
          - {h: [1, 2, 3, 6, 10, 17, 11], key: left, peak: 'There is one peak, at 50 to 60 minutes.', tail: 'The bars trail off over five bins toward the short times, but over just one toward the long times.', name: 'skewed left'}
          - {h: [4, 14, 6, 2, 6, 13, 5], key: two, peak: 'There are two peaks, near 15 and 55 minutes, with a deep dip between them.', tail: 'Neither side trails off farther than the other.', name: 'bimodal, which hints at two kinds of visitor'}
          - {h: [12, 16, 9, 6, 4, 2, 1], key: right, peak: 'There is one peak, at 10 to 20 minutes.', tail: 'The bars trail off over five bins toward the long times, but over just one toward the short times.', name: 'skewed right'}
        prompt: |
          The histogram shows how long 50 people stayed at a library. Which best describes its shape?
        figures:
          - alt: A histogram with seven bins of 10 minutes from 0 to 70. From left to right the counts are @{h}.
            plot: |
              x 0..70 "Visit (min)" step=10
              y 0..20 "People" step=5
              histogram 0..70 @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} @{h[6]} @{h[7]}
        choice:
          pick: key
          options:
            - id: left
              text: Skewed to the left
              why: '@{key == "right" ? "The peak is on the left, but skew is named for the side with the long tail." : "That needs one peak with a long tail toward the short times. Here a second peak stands there."}'
            - id: right
              text: Skewed to the right
              why: '@{key == "left" ? "The peak is on the right, but skew is named for the side with the long tail." : "That needs one peak with a long tail toward the long times. Here the bars rise again."}'
            - id: two
              text: Bimodal
              why: The two tallest bars are neighbors, so they form a single peak. Two peaks need a dip between them.
            - id: bell
              text: Symmetric with one peak
              why: That would put the tallest bar in the middle, but the middle bin holds only @{h[4]} people.
        steps:
          - title: Count the separate peaks
            text: |
              @{peak}
          - title: Compare the two tails
            text: |
              @{tail}
          - title: Put the shape into words
            text: |
              The distribution is @{name}. @{key == "two" ? "Few visits are of middling length." : key == "left" ? "Most visits are long, and a few are much shorter." : "Most visits are short, and a few are much longer."}
        takeaway: Count the peaks first, and name any skew for the side where the bars trail off.
      - id: add-the-owner
        title: One large salary joins the list
        skill: 2
        variants:
          - {v: [42, 45, 48, 52, 58], big: 235}
          - {v: [36, 40, 44, 50, 55], big: 315}
          - {v: [50, 54, 57, 65, 69], big: 365}
        let:
          T: sum(v) + big
          md: (v[3] + v[4]) / 2
        prompt: |
          The five employees of a firm have these salaries, in thousands of dollars: @{v}. The owner's salary of @{big} thousand is added to the list. What are the new mean and median, in thousands of dollars?
        choice:
          show: 'Mean @{it[1]}, median @{it[2]}'
          right: {value: '[T / 6, md]'}
          wrong:
            - value: '[T / 6, v[3]]'
              why: A resistant median can still move a little. With six values, the middle falls between the third and the fourth.
            - value: '[(mean(v) + big) / 2, md]'
              why: That averages the old mean with the new salary, giving one owner as much weight as five employees.
            - value: '[T / 5, v[3]]'
              why: That still treats the list as five values, both in dividing the total and in finding the middle.
        verify: all = concat(v, [big]); near(answer, [mean(all), median(all)])
        steps:
          - title: Share the new total among everyone
            text: |
              The five salaries add to @{sum(v)}, and there are now six people.
              $$\bar{x} = \frac{@{sum(v)} + @{big}}{6} = @{T / 6}$$
          - title: Find the new middle of the list
            text: |
              The owner goes at the top, so the middle pair is the third and fourth salaries.
              $$\frac{@{v[3]} + @{v[4]}}{2} = @{md}$$
          - title: Compare the two shifts
            text: |
              The mean rose by @{T / 6 - mean(v)} thousand and now exceeds every employee's pay. The median rose by only @{md - v[3]} thousand.
        takeaway: An extreme value moves the mean according to its size, but it moves the median by only half a place in the list.
      - id: same-median-three-means
        title: Three quizzes with one median
        skill: 1
        kind: chain
        prompt: |
          Fifteen students took three quizzes, each scored in whole points. Every quiz had a median of 4. Order the quizzes by their mean score, lowest first.
        figures:
          - alt: On quiz P, the scores 3, 4, 5, 6 and 7 have counts of 5, 4, 3, 2 and 1.
            plot: |
              x 0.5..7.5 "Quiz P" ticks=1,2,3,4,5,6,7
              y 0..6 "Students" step=2
              axes height=70
              histogram 2.5..7.5 5 4 3 2 1
          - alt: On quiz Q, the scores 1, 2, 3, 4 and 5 have counts of 1, 2, 3, 4 and 5.
            plot: |
              x 0.5..7.5 "Quiz Q" ticks=1,2,3,4,5,6,7
              y 0..6 "Students" step=2
              axes height=70
              histogram 0.5..5.5 1 2 3 4 5
          - alt: On quiz R, the scores 1 to 7 have counts of 1, 1, 3, 5, 3, 1 and 1.
            plot: |
              x 0.5..7.5 "Quiz R" ticks=1,2,3,4,5,6,7
              y 0..6 "Students" step=2
              axes height=70
              histogram 0.5..7.5 1 1 3 5 3 1 1
        order:
          - text: Quiz Q
            why: Its most common score is 5, but its left tail pulls the mean below 4.
          - text: Quiz R
            why: It is symmetric, so it balances exactly at its median of 4.
          - text: Quiz P
            why: Its right tail pulls the mean above 4, although its peak is at 3.
        verify: ([1, 2, 3, 4, 5] * [1, 2, 3, 4, 5]) < ([1, 1, 3, 5, 3, 1, 1] * [1, 2, 3, 4, 5, 6, 7]) and ([1, 1, 3, 5, 3, 1, 1] * [1, 2, 3, 4, 5, 6, 7]) < ([5, 4, 3, 2, 1] * [3, 4, 5, 6, 7])
        steps:
          - title: Name each shape
            text: |
              P trails off to the right, Q trails off to the left, and R is symmetric.
          - title: Let each tail pull on the mean
            text: |
              All three start from a median of 4. Scores far out in a tail count for more in the mean, so Q's falls below 4 and P's rises above it.
          - title: Confirm with the totals
            text: |
              Multiplying each score by its count gives totals of 55, 60 and 65. The means are $55/15 \approx 3.67$ for Q, $60/15 = 4$ for R and $65/15 \approx 4.33$ for P.
        takeaway: The mean leans from the median toward the tail, not toward the peak.
      - id: wider-bins
        title: The same data in wider bins
        skill: 1
        kind: chain
        prompt: |
          The histogram shows the lengths of 40 fish. It is redrawn with bins 10 cm wide, starting at 10 cm. What shape will the new histogram have?
        figures:
          - alt: A histogram with eight bins of 5 cm from 10 to 50. From left to right the counts are 1, 9, 8, 2, 2, 8, 7 and 3.
            plot: |
              x 10..50 "Length (cm)" step=5
              y 0..12 "Fish" step=2
              histogram 10..50 1 9 8 2 2 8 7 3 values
        choice:
          right: Uniform, with all bars level
          wrong:
            - text: Bimodal, with taller peaks
              why: That joins the tall bars to each other. The new edges at 20 and 40 cm split each peak between two bins.
            - text: One peak, in the middle
              why: Wider bins do not move fish toward the center. The two middle bins hold no more than the outer ones.
            - text: Skewed, with a tail to the right
              why: That keeps only the taller bar of each pair, giving 9, 8, 8 and 7. A merged bin holds the sum of both counts.
        steps:
          - title: Find which old bins each new bin covers
            text: |
              The new edges are at 10, 20, 30, 40 and 50 cm. Each new bin takes in one tall bar and one short one.
          - title: Add the counts in each pair
            text: |
              From the left, they are $1 + 9 = 10$, $8 + 2 = 10$, $2 + 8 = 10$ and $7 + 3 = 10$.
          - title: Compare the two pictures
            text: |
              The four bars are level. The fish still cluster near 20 and 40 cm, but the wide bins hide it.
        takeaway: A histogram's shape depends partly on its bins, so try more than one width.
      - id: how-far-a-median-moves
        title: A median with some faulty readings
        skill: 2
        kind: chain
        variants:
          - {v: [11, 14, 16, 19, 21, 24, 28, 33, 40], k: 2}
          - {v: [20, 23, 27, 30, 32, 37, 41, 46, 58], k: 3}
          - {v: [5, 8, 12, 13, 17, 22, 25, 31, 36], k: 2}
        prompt: |
          Nine rain gauges report these totals, in millimeters: @{v}. You learn that @{k} of the gauges are faulty, but not which ones, and their true totals could be of any size. What is the largest that the median of the nine true totals could be?
        number:
          answer: v[5 + k]
          unit: mm
          slips:
            - value: v[5]
              why: That is the reported median. It stays put if high readings grow, but it moves if low readings cross to the top.
            - value: v[9]
              why: A median that high needs five totals of at least @{v[9]} mm. The faulty gauges can add only @{k} to the one there is.
        verify: place = [1, 2, 3, 4, 5, 6, 7, 8, 9]; answer == max(map(0:(9 - k), g(s) = median(v + 500 * (sign(place - s - 0.5) - sign(place - s - k - 0.5)))))
        steps:
          - title: Locate the median by its position
            text: |
              The median of nine values is the fifth in order, which is now @{v[5]} mm. It rises only if values from that place or below move above it.
          - title: Choose the most damaging case
            text: |
              Suppose that the @{k} lowest readings are the faulty ones and that their true totals are enormous. They go to the top, and every sound reading slides down @{k} places.
          - title: Read the new fifth value
            text: |
              It is the reading that was @{ordinal(5 + k)}, or @{v[5 + k]} mm. The mean has no such limit, since one faulty gauge could raise it by any amount.
        takeaway: A few wild values can move a median only a few places along the list, however wild they are.
  - id: spread-and-standing
    title: Standard Deviations and z-Scores
    cards:
      - title: Measuring spread
        text: |
          A **deviation** is a value minus the mean. Deviations always add to zero, so we square them. Their **sum of squares**, divided by $n - 1$, is the sample **variance**, and its root is the **standard deviation**.
          $$s = \sqrt{\frac{\sum (x - \bar{x})^2}{n - 1}}$$
          The values 1, 1, 4 and 10 have mean 4 and squared deviations of 9, 9, 0 and 36. A repeated value counts each time.
          $$s = \sqrt{\frac{54}{3}} \approx 4.24$$
          Going backward, the sum of squares is $(n - 1)s^2$.
      - title: A common ruler
        text: |
          A **z-score** counts the standard deviations from a value's own group mean to the value.
          $$z = \frac{\text{value} - \text{mean}}{\text{standard deviation}}$$
          A 6 kg cat, among cats with mean 4.5 kg and standard deviation 0.75 kg, has $z = 2$. A 36 kg dog, in a breed with mean 32 kg and standard deviation 4 kg, has $z = 1$. The cat is the heavier for its kind.

          The sign gives the side of the mean. The size, whatever the sign, tells how far out the value is.
    problems:
      - id: four-drying-times
        title: Spread of four drying times
        skill: 3
        variants:
          - {v: [18, 21, 23, 26]}
          - {v: [30, 32, 37, 41]}
          - {v: [42, 49, 50, 51]}
        let:
          m: mean(v)
          q: (v - m) .^ 2
          S: sum(q)
        prompt: |
          Four test patches of a paint take these times to dry, in minutes: @{v}. What is the sample standard deviation?
        number:
          answer: sqrt(S / 3)
          decimals: 2
          unit: min
          slips:
            - value: sqrt(S / 4)
              why: That divides the sum of squares by 4. For a sample, divide by one less than the count.
            - value: S / 3
              why: That is the variance, in square minutes. Take its root to get back to minutes.
            - value: mean(abs(v - m))
              why: That averages the plain distances from the mean. A standard deviation squares them first.
        verify: near(3 * answer^2, sum(v .^ 2) - sum(v)^2 / 4)
        steps:
          - title: Find the center to measure from
            text: |
              The mean is $@{sum(v)}/4 = @{m}$ minutes. Subtracting it from each time gives deviations of @{v - m}.
          - title: Build the sum of squares
            text: |
              Squaring stops the fast and slow patches from canceling each other.
              $$@{q[1]} + @{q[2]} + @{q[3]} + @{q[4]} = @{S}$$
          - title: Average the squares and undo the squaring
            text: |
              The deviations add to zero, so any three fix the fourth. Only 3 carry information, and that is the divisor.
              $$s = \sqrt{\frac{@{S}}{3}} \approx @{fix(sqrt(S / 3), 2)}\ \text{min}$$
        takeaway: Subtract the mean, square, divide the total by one less than the count, and take the root.
      - id: most-unusual-day
        title: Unusual weather in four cities
        skill: 4
        prompt: |
          The table gives today's high in four cities, with the mean and standard deviation (SD) of each city's highs at this time of year, all in °F. Using z-scores, order the cities from the least unusual day to the most unusual.

          | City | Today | Mean | SD |
          |---|---|---|---|
          | Ashby | 62 | 50 | 12 |
          | Belmar | 88 | 84 | 2 |
          | Corvin | 55 | 65 | 4 |
          | Dunlow | 31 | 35 | 8 |
        order:
          - text: Dunlow
            why: It is the coldest city, but only half a standard deviation below its own mean.
          - text: Ashby
            why: Its gap of 12 °F is the largest, but that is just one standard deviation there.
          - text: Belmar
            why: Its weather is so steady that 4 °F is two standard deviations.
          - text: Corvin
            why: It is 2.5 standard deviations from its mean. Being below the mean makes it no less unusual.
        steps:
          - title: Compare each city with its own mean
            text: |
              In the table's order, today minus the mean is 12, 4, −10 and −4 °F.
          - title: Divide by each city's usual variation
            text: |
              The z-scores are $12/12 = 1$ for Ashby, $4/2 = 2$ for Belmar, $-10/4 = -2.5$ for Corvin and $-4/8 = -0.5$ for Dunlow.
          - title: Rank by distance from zero
            text: |
              A day can be unusually cold or unusually warm, so ignore the signs. The sizes in order are 0.5, 1, 2 and 2.5.
        takeaway: How unusual a value is depends on the size of its z-score, not on its sign or its raw gap.
      - id: spread-from-frequencies
        title: Spread from a graph of counts
        skill: 3
        kind: chain
        variants:
          - {h: [1, 3, 3, 1, 2]}
          - {h: [3, 1, 2, 1, 3]}
          - {h: [2, 1, 4, 1, 2]}
        let:
          u: '[0, 1, 2, 3, 4]'
          m: h * u / 10
          q: (u - m) .^ 2
          S: h * q
        prompt: |
          The graph shows the goals that a team scored in a sample of 10 games. What is the sample standard deviation of the goals per game?
        figures:
          - alt: A bar graph. The numbers of games with 0, 1, 2, 3 and 4 goals are @{h}.
            plot: |
              categories "0" "1" "2" "3" "4" title="Goals"
              y 0..7 "Games" step=1
              axes height=130
              bars @{h[1]} @{h[2]} @{h[3]} @{h[4]} @{h[5]} values
        number:
          answer: sqrt(S / 9)
          decimals: 2
          slips:
            - value: std(u)
              why: That uses each of the values 0 to 4 once. Each must count as often as it occurred.
            - value: std(h)
              why: That is the spread of the bar heights. The data are the goals, which run along the horizontal axis.
            - value: sqrt(S / 4)
              why: That divides by one less than the number of bars. There are 10 games, so divide by 9.
        verify: games = map(1:10, f(j) = count(filter(cumsum(h), g(c) = c < j))); near(answer, std(games))
        steps:
          - title: Find the mean of all the games
            text: |
              A bar's height says how many times its value occurs. The bars contribute 0, @{h[2]}, @{2 * h[3]}, @{3 * h[4]} and @{4 * h[5]} goals, so the mean is $@{10 * m}/10 = @{m}$.
          - title: Count each squared deviation once per game
            text: |
              Games with the same score have the same deviation, so multiply.

              | Goals | Square | Games | Product |
              |---|---|---|---|
              | 0 | @{q[1]} | @{h[1]} | @{q[1] * h[1]} |
              | 1 | @{q[2]} | @{h[2]} | @{q[2] * h[2]} |
              | 2 | @{q[3]} | @{h[3]} | @{q[3] * h[3]} |
              | 3 | @{q[4]} | @{h[4]} | @{q[4] * h[4]} |
              | 4 | @{q[5]} | @{h[5]} | @{q[5] * h[5]} |
          - title: Turn the sum of squares into a standard deviation
            text: |
              The products add to @{S}, and the sample size is 10.
              $$s = \sqrt{\frac{@{S}}{10 - 1}} \approx @{fix(sqrt(S / 9), 2)}$$
        takeaway: With grouped data, weight each squared deviation by its count, and let the total count be the sample size.
      - id: same-score-same-standing
        title: Equal standing in two classes
        skill: 4
        kind: chain
        variants:
          - {m1: 70, s1: 4, m2: 64, s2: 8}
          - {m1: 75, s1: 6, m2: 69, s2: 9}
          - {m1: 68, s1: 6, m2: 72, s2: 10}
        let:
          v: (m1 * s2 - m2 * s1) / (s2 - s1)
        prompt: |
          Exam scores in Ivy's class have mean @{m1} and standard deviation @{s1}. In Raj's class they have mean @{m2} and standard deviation @{s2}. Ivy and Raj got the same score, and they also have the same z-score within their own classes. What was the score?
        number:
          answer: v
          slips:
            - value: (m1 + m2) / 2
              why: A score halfway between the means is above one and below the other, so its z-scores have opposite signs.
            - value: (m1 * s2 + m2 * s1) / (s1 + s2)
              why: That gives z-scores of the same size but with opposite signs.
        verify: near(normalCdf(answer, m1, s1), normalCdf(answer, m2, s2))
        steps:
          - title: Write both z-scores with one unknown
            text: |
              Call the shared score $x$. Each student is measured against a different mean and spread.
              $$\frac{x - @{m1}}{@{s1}} = \frac{x - @{m2}}{@{s2}}$$
          - title: Clear the fractions and solve
            text: |
              Multiply each side by both standard deviations, and collect the terms in $x$.
              $$\begin{aligned} @{s2}x - @{m1 * s2} &= @{s1}x - @{m2 * s1} \\ @{s2 - s1}x &= @{m1 * s2 - m2 * s1} \\ x &= @{v} \end{aligned}$$
          - title: Check the standing in each class
            text: |
              Ivy has $(@{v} - @{m1})/@{s1} = @{(v - m1) / s1}$, and Raj has $(@{v} - @{m2})/@{s2} = @{(v - m2) / s2}$. He is farther from his mean in points, but his class is more spread out.
        takeaway: A larger gap in a more variable group can mean exactly the same standing.
      - id: two-more-values
        title: Updating a standard deviation
        skill: 3
        kind: chain
        variants:
          - {n: 6, m: 50, s: 4, d: 10}
          - {n: 9, m: 62, s: 6, d: 2}
          - {n: 5, m: 58, s: 3, d: 6}
        let:
          S: (n - 1) * s^2
          T: S + 2 * d^2
        prompt: |
          A sample of @{n} eggs has a mean mass of @{m} g and a sample standard deviation of @{s} g. Two more eggs, of @{m - d} g and @{m + d} g, are added. What is the sample standard deviation of all @{n + 2} eggs?
        number:
          answer: sqrt(T / (n + 1))
          decimals: 2
          unit: g
          slips:
            - value: s
              why: The two new deviations cancel in the mean, but their squares do not cancel in the spread.
            - value: sqrt(T / (n - 1))
              why: That keeps the old divisor of @{n - 1}. With @{n + 2} eggs it is @{n + 1}.
        verify: base = 1:n; old = m + s * (base - mean(base)) / std(base); near(answer, std(concat(old, [m - d, m + d])))
        steps:
          - title: Check whether the mean moves
            text: |
              One new egg is @{d} g below the mean and the other is @{d} g above it. The mean stays at @{m} g, so the old deviations still hold.
          - title: Recover the old sum of squares
            text: |
              Standard deviations cannot be added to, but sums of squares can. Undo the root and the division.
              $$(@{n} - 1)(@{s})^2 = @{S}$$
          - title: Add the new squares
            text: |
              Each new egg contributes its squared deviation.
              $$@{S} + 2(@{d})^2 = @{T}$$
          - title: Divide using the new sample size
            text: |
              With @{n + 2} eggs, the divisor is @{n + 1}.
              $$s = \sqrt{\frac{@{T}}{@{n + 1}}} \approx @{fix(sqrt(T / (n + 1)), 2)}\ \text{g}$$
              The spread @{d > s ? "grew" : "shrank"}, because the new eggs are @{d > s ? "more" : "less"} than one standard deviation from the mean.
        takeaway: To update a standard deviation, go back to the sum of squares.
  - id: quartiles-and-box-plots
    title: Quartiles, Outliers and Box Plots
    cards:
      - title: The middle half
        text: |
          Sort the data and split them into a lower and an upper half. The **quartiles** $Q_1$ and $Q_3$ are the medians of those halves. Software sometimes uses slightly different rules. The **interquartile range** is the width of the middle half of the data.
          $$\text{IQR} = Q_3 - Q_1$$
          For 2, 5, 6, 8, 9 and 20, the halves are 2, 5, 6 and 8, 9, 20. So $Q_1 = 5$, $Q_3 = 9$ and the IQR is 4.
      - title: Fences for outliers
        text: |
          The usual rule flags a value as an **outlier** if it is more than 1.5 IQRs below $Q_1$ or above $Q_3$. With quartiles of 5 and 9, the **fences** are
          $$\begin{aligned} 5 - 1.5(4) &= -1 \\ 9 + 1.5(4) &= 15 \end{aligned}$$
          so a value of 20 is flagged. Quartiles suit this job because extreme values barely affect them, while those same values inflate a standard deviation. A flag is a reason to investigate a value, not to delete it.
      - title: Five numbers in one picture
        text: |
          A **box plot** has a box from $Q_1$ to $Q_3$, a line at the median, and whiskers out to the most extreme values that are not outliers. The **range** is the maximum minus the minimum.

          The quartiles and median cut the data into four parts with about 25% of the values in each. A longer part is more spread out, not more crowded. If this plot shows 80 hikes, about 20 are between 4 and 6 miles long, and about 20 are between 10 and 18.
        figures:
          - alt: A box plot with minimum 2, first quartile 4, median 6, third quartile 10 and maximum 18 miles.
            plot: |
              x 0..20 "Hike (miles)" step=2
              box 2 4 6 10 18
    problems:
      - id: width-of-the-middle
        title: The middle half of eight waits
        skill: 5
        variants:
          - {v: [14, 5, 22, 9, 31, 11, 18, 7]}
          - {v: [26, 12, 45, 20, 16, 34, 10, 23]}
          - {v: [8, 19, 3, 13, 27, 6, 15, 11]}
        let:
          s: sort(v)
          q1: (s[2] + s[3]) / 2
          q3: (s[6] + s[7]) / 2
        prompt: |
          Eight patients waited these numbers of minutes: @{v}. What is the interquartile range? Take the quartiles to be the medians of the lower and upper halves of the data.
        number:
          answer: q3 - q1
          unit: min
          slips:
            - value: s[8] - s[1]
              why: That is the range of all the waits. The IQR covers only the middle half.
            - value: s[6] - s[3]
              why: That uses the third and sixth waits. Each half has four values, so its median averages a pair.
        verify: near(answer, median(filter(v, f(u) = u > median(v))) - median(filter(v, g(u) = u < median(v))))
        steps:
          - title: Put the waits in order
            text: |
              Quartiles are positions in a sorted list: @{s}.
          - title: Find the middle of each half
            text: |
              Each half has four waits, so average its middle two.
              $$Q_1 = \frac{@{s[2]} + @{s[3]}}{2} = @{q1}$$
              $$Q_3 = \frac{@{s[6]} + @{s[7]}}{2} = @{q3}$$
          - title: Measure the distance between them
            text: |
              The middle half of the waits spans $@{q3} - @{q1} = @{q3 - q1}$ minutes. The longest wait could double without changing this.
        takeaway: Sort first, and the IQR is the distance between the medians of the two halves.
      - id: three-bus-routes
        title: Trip times on three routes
        skill: 6
        prompt: |
          The box plots show a commuter's trip times on three routes. Match each route to the description that fits it.
        figures:
          - alt: The five-number summaries, in minutes, are 15, 20, 30, 45, 50 for route P, then 10, 20, 25, 35, 55 for route Q, and 30, 35, 40, 45, 50 for route R.
            plot: |
              x 5..60 "Trip (min)" step=5
              box 15 20 30 45 50 "P"
              box 10 20 25 35 55 "Q"
              box 30 35 40 45 50 "R"
        match:
          - left: Route P
            right: Largest IQR
            why: Its box runs from 20 to 45 minutes, the widest of the three.
          - left: Route Q
            right: Largest range
            why: Its whiskers span 45 minutes, although its box is not the widest.
          - left: Route R
            right: Largest median
            why: Its middle line is at 40 minutes, although the single slowest trip was on Q.
        steps:
          - title: Compare the lines inside the boxes
            text: |
              The medians are 30 minutes for P, 25 for Q and 40 for R. A typical trip is slowest on R.
          - title: Compare the widths of the boxes
            text: |
              The IQRs are $45 - 20 = 25$ for P, $35 - 20 = 15$ for Q and $45 - 35 = 10$ for R.
          - title: Compare the spans from tip to tip
            text: |
              The ranges are $50 - 15 = 35$ for P, $55 - 10 = 45$ for Q and $50 - 30 = 20$ for R. A range rests on just two trips, so it can disagree with the IQR.
        takeaway: Read the center from the middle line, the IQR from the box, and the range from the extremes.
      - id: count-the-outliers
        title: Flagging unusual days
        skill: 5
        kind: chain
        variants:
          - {v: [5, 19, 21, 23, 24, 25, 26, 27, 29, 31, 40, 47]}
          - {v: [8, 12, 30, 32, 34, 36, 37, 38, 40, 42, 54, 60]}
          - {v: [14, 34, 38, 40, 41, 42, 42, 43, 44, 46, 52, 53]}
        let:
          q1: (v[3] + v[4]) / 2
          q3: (v[9] + v[10]) / 2
          r: q3 - q1
          out: filter(v, f(u) = u < q1 - 1.5 * r or u > q3 + 1.5 * r)
        prompt: |
          A bakery's numbers of cake orders on 12 days, sorted, are @{v}. How many of these are outliers by the $1.5 \times \text{IQR}$ rule? Take the quartiles to be the medians of the lower and upper halves of the data.
        number:
          answer: count(out)
          slips:
            - value: count(filter(v, f(u) = abs(u - median(v)) > 1.5 * r))
              why: That measures the fences from the median. They are measured outward from the quartiles.
            - value: count(filter(v, f(u) = u > q3 + 1.5 * r))
              why: That checks only the upper fence. A value can also be unusually low.
        verify: a = median(v[1:6]); b = median(v[7:12]); answer == countOf(g(j) = abs(v[j] - (a + b) / 2) > 2 * (b - a), 1, 12)
        steps:
          - title: Find the quartiles
            text: |
              Each half holds six days, so its median averages its third and fourth values. That gives $(@{v[3]} + @{v[4]})/2 = @{q1}$ and $(@{v[9]} + @{v[10]})/2 = @{q3}$.
          - title: Set a fence on each side
            text: |
              The IQR is $@{q3} - @{q1} = @{r}$, and each fence lies 1.5 IQRs beyond its quartile.
              $$\begin{aligned} @{q1} - 1.5(@{r}) &= @{q1 - 1.5 * r} \\ @{q3} + 1.5(@{r}) &= @{q3 + 1.5 * r} \end{aligned}$$
          - title: Check both ends of the list
            text: |
              Outside the fences we find only @{out}, which makes @{plural(count(out), "outlier")}. The value @{v[11]} stands apart from the bulk of the days, but it is inside the upper fence.
        takeaway: Measure the fences from the quartiles, and check the low end as well as the high end.
      - id: late-from-two-depots
        title: Slow deliveries from two depots
        skill: 6
        kind: chain
        variants:
          - {a: 160, b: 40, T: 40}
          - {a: 40, b: 160, T: 30}
          - {a: 120, b: 80, T: 30}
        let:
          u: 'T == 40 ? 0.25 : 0.5'
          w: u + 0.25
          K: u * a + w * b
        prompt: |
          The box plots show the times of @{a} deliveries from the East depot and @{b} from the West depot. No two times are equal. What percent of all these deliveries took longer than @{T} minutes?
        figures:
          - alt: The five-number summaries, in minutes, are 10, 20, 30, 40, 60 for East and 15, 30, 40, 55, 70 for West.
            plot: |
              x 0..80 "Delivery time (min)" step=10
              box 10 20 30 40 60 "East"
              box 15 30 40 55 70 "West"
        number:
          answer: 100 * K / (a + b)
          unit: '%'
          slips:
            - value: 50 * (u + w)
              why: That averages the two depots' percents as if they made equally many deliveries.
            - value: 100 - 100 * K / (a + b)
              why: That is the percent that took less than @{T} minutes.
        verify: slow(five) = count(filter(five, f(c) = c > T)) / 4; near(a * (answer / 100 - slow([10, 20, 30, 40, 60])), b * (slow([15, 30, 40, 55, 70]) - answer / 100))
        steps:
          - title: Find the time on each plot
            text: |
              The mark of @{T} minutes is East's @{T == 40 ? "third quartile" : "median"}, so @{pct(u)} of its deliveries took longer. It is West's @{T == 40 ? "median" : "first quartile"}, so @{pct(w)} of those did.
          - title: Turn each share into a count
            text: |
              A box plot does not show the size of its group, so bring in the numbers of deliveries.
              $$@{u}(@{a}) + @{w}(@{b}) = @{K}$$
          - title: Divide by all the deliveries
            text: |
              The result lies nearer to the share for @{a > b ? "East" : "West"}, the busier depot.
              $$\frac{@{K}}{@{a + b}} = @{pct(K / (a + b))}$$
        takeaway: Box plots give shares within each group, and combining them takes the group sizes.
      - id: outliers-that-hide
        title: Two rules for flagging values
        skill: 5
        kind: chain
        prompt: |
          Ten page loads took 10, 11, 12, 12, 13, 14, 14, 15, 48 and 51 seconds. The mean is 20 s and the standard deviation is 15.6 s.

          One analyst flags values by the $1.5 \times \text{IQR}$ rule. Another flags any value whose z-score is beyond $\pm 2.5$. How many values does each rule flag?
        choice:
          right: Two by the IQR rule, and none by z-score
          wrong:
            - text: Two by the IQR rule, and two by z-score
              why: The slow loads look extreme next to the other eight, but the z-score uses a mean and spread that include them.
            - text: None by the IQR rule, and two by z-score
              why: That reverses which summaries are resistant. The slow loads stretch the standard deviation and leave the quartiles alone.
            - text: None by the IQR rule, and none by z-score
              why: That would follow from using the range of 41 s as the IQR. The middle half spans only 3 s.
        steps:
          - title: Build the fences from the quartiles
            text: |
              The halves have medians of 12 and 15, so the IQR is 3 s. The fences are $12 - 4.5 = 7.5$ and $15 + 4.5 = 19.5$, and both 48 and 51 are far outside.
          - title: Standardize the most extreme value
            text: |
              If the slowest load is not flagged, no other can be.
              $$z = \frac{51 - 20}{15.6} \approx 1.99$$
              That is short of 2.5, so this rule flags nothing.
          - title: Explain the disagreement
            text: |
              The other eight loads have a standard deviation of only 1.7 s. The two slow ones inflate it to 15.6 s, which stretches the very ruler that is used to judge them.
        takeaway: Outliers can hide from a z-score rule by inflating the standard deviation, but a few of them cannot stretch the IQR much.
