skills:
  - Find the mean, median and mode of a list or frequency table
  - Use totals and weighted averages to find a missing value or group size
  - Find ranges, quartiles and percentiles from data or a boxplot
  - Compare standard deviations without calculating them
  - Predict the effect of shifting or scaling data
  - Estimate shares and compare percentiles in a normal distribution
lessons:
  - id: means-and-medians
    title: Means and Medians
    cards:
      - title: Three kinds of center
        text: |
          The **mean**, or average, is the sum divided by the count. The **median** is the middle value once the list is in order, or the mean of the two middle values. The **mode** is the most frequent value. The **range** is the greatest value minus the least.

          For 2, 2, 5 and 11, the mean is 5, the median is 3.5, the mode is 2 and the range is 9. A frequency table is just a shortened list: keep a running total of the frequencies to reach the middle position.
      - title: Turn every average into a sum
        text: |
          Averages cannot be added or subtracted, but totals can.
          $$\text{sum} = \text{mean} \times \text{count}$$
          If four tests average 80 and a fifth lifts the average to 82, the fifth score is $410 - 320 = 90$.

          A fixed sum is a budget. To make one value as large as possible, make the others as small as the rules allow. To make it as small as possible, make the others as large as they can be.
      - title: A weighted average balances
        text: |
          The distances above a mean exactly cancel the distances below it. So when two groups are combined, the overall mean lies between their means, nearer to that of the larger group.

          Suppose groups averaging 10 and 20 combine to average 12. Each member of the first is 2 below, on average, and each member of the second is 8 above. It takes four of the first to balance one of the second, so the sizes are as 4 to 1.
    problems:
      - id: four-summaries
        title: Four summaries of one list
        skill: 1
        variants:
          - {xs: [14, 3, 9, 20, 3, 5]}
          - {xs: [12, 25, 4, 8, 13, 4]}
        let:
          s: sort(xs)
        prompt: |
          Match each statistic to its value for the list @{xs}.
        match:
          - left: Mean
            right: '@{mean(xs)}'
            why: The six values total @{sum(xs)}.
          - left: Median
            right: '@{median(xs)}'
            why: It is halfway between @{s[3]} and @{s[4]}, the middle values in order.
          - left: Mode
            right: '@{s[1]}'
            why: It is the only value that appears twice.
          - left: Range
            right: '@{s[6] - s[1]}'
            why: It is the distance from @{s[1]} up to @{s[6]}.
        steps:
          - title: Put the list in order
            text: |
              In order it reads @{s}. The repeated value, @{s[1]}, is the mode, and the ends give a range of $@{s[6]} - @{s[1]} = @{s[6] - s[1]}$.
          - title: Find the middle
            text: |
              Six values have two in the middle, so the median is $(@{s[3]} + @{s[4]})/2 = @{median(xs)}$.
          - title: Share the total equally
            text: |
              The mean is $@{sum(xs)}/6 = @{mean(xs)}$. The large value @{s[6]} pulls it above the median.
        takeaway: Sort a list first, since the median, mode and range can all be read from the ordered values.
      - id: median-from-frequencies
        title: The middle of a frequency table
        skill: 1
        variants:
          - {f: [9, 11, 6, 10, 4]}
          - {f: [4, 6, 7, 10, 13]}
          - {f: [14, 12, 9, 8, 7]}
        let:
          N: sum(f)
          cum: cumsum(f)
          lo: count(filter(cum, g(x) = x < N / 2))
          hi: count(filter(cum, h(x) = x < N / 2 + 1))
        prompt: |
          The table shows how many pets each of @{N} households has. What is the median number of pets per household?

          | Pets | Households |
          |---|---|
          | 0 | @{f[1]} |
          | 1 | @{f[2]} |
          | 2 | @{f[3]} |
          | 3 | @{f[4]} |
          | 4 | @{f[5]} |
        number:
          answer: (lo + hi) / 2
          slips:
            - value: '2'
              why: That is the middle row of the table, which ignores how many households each row stands for.
            - value: median(f)
              why: That is the median of the frequencies, which count households and not pets.
        verify: 'answer == median(concat(map(1:f[1], "0"), map(1:f[2], "1"), map(1:f[3], "2"), map(1:f[4], "3"), map(1:f[5], "4")))'
        steps:
          - title: Find the middle positions
            text: |
              Line up all @{N} households from fewest pets to most. The middle two are the @{ordinal(N / 2)} and the @{ordinal(N / 2 + 1)}.
          - title: Keep a running total
            text: |
              Adding the frequencies from the top shows where each row ends in the line: at positions @{cum}.
          - title: Average the two middle values
            text: |
              The @{ordinal(N / 2)} household has @{plural(lo, "pet")} and the @{ordinal(N / 2 + 1)} has @{hi}. The median is $(@{lo} + @{hi})/2 = @{(lo + hi) / 2}$.
        takeaway: In a frequency table, count along the frequencies to the middle position and report the value there.
      - id: two-scores-dropped
        title: Scores removed from an average
        skill: 2
        kind: chain
        variants:
          - {n: 12, M: 74, m: 76, R: 52}
          - {n: 10, M: 81, m: 83, R: 46}
          - {n: 15, M: 68, m: 70, R: 64}
        let:
          S: n * M - (n - 2) * m
        prompt: |
          A list of @{n} scores has a mean of @{M} and a range of @{R}. When the highest and lowest scores are removed, the remaining scores have a mean of @{m}. What is the highest score?
        number:
          answer: (S + R) / 2
          slips:
            - value: M + R / 2
              why: That puts the mean halfway between the extremes, but the two removed scores average @{S / 2}.
            - value: (S - R) / 2
              why: That is the lowest score.
        verify: near(((n - 2) * m + answer + (answer - R)) / n, M)
        steps:
          - title: Convert both means to totals
            text: |
              All the scores total $@{n} \times @{M} = @{n * M}$. The @{n - 2} that remain total $@{n - 2} \times @{m} = @{(n - 2) * m}$.
          - title: Write two facts about the removed scores
            text: |
              The drop in the total is their sum, and the range is their difference.
              $$\begin{aligned} H + L &= @{S} \\ H - L &= @{R} \end{aligned}$$
          - title: Add to eliminate the lowest score
            text: |
              This gives $2H = @{S + R}$, so the highest score is @{(S + R) / 2}.
        takeaway: The change in a total tells you the sum of whatever was added or removed.
      - id: unequal-sections
        title: Two sections of unknown size
        skill: 2
        kind: chain
        variants:
          - {x: 70, y: 82, k: 2, word: twice, B: 74, key: b}
          - {x: 88, y: 72, k: 3, word: three times, B: 84, key: a}
          - {x: 64, y: 84, k: 3, word: three times, B: 67, key: unknown}
        let:
          edge: (k * x + y) / (k + 1)
        prompt: |
          On an exam, the students in Section X had a mean score of @{x}, and those in Section Y had a mean score of @{y}. Section X has more than @{word} as many students as Section Y, and no student is in both. Compare the quantities.

          **Quantity A:** The mean score of all the students in the two sections

          **Quantity B:** @{B}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That averages the two means to @{(x + y) / 2}, as if the sections were the same size.
            - id: b
              text: Quantity B is greater
              why: 'That @{key == "a" ? "weights the sections equally" : "assumes that Section X is far larger"}. With @{10 * k + 1} students in X and 10 in Y, the mean is about @{fix(((10 * k + 1) * x + 10 * y) / (10 * k + 11), 1)}.'
            - id: equal
              text: The two quantities are equal
              why: That fixes the ratio of the sizes. "More than @{word}" allows many ratios, each with a different mean.
            - id: unknown
              text: The relationship cannot be determined
              why: The exact mean is unknown, but it is always strictly between @{min(x, edge)} and @{max(x, edge)}.
        verify: 's = map([1, 5, 20, 100, 900], f(n) = sign(((10 * k + n) * x + 10 * y) / (10 * k + n + 10) - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Work out the boundary case
            text: |
              If X had exactly @{word} as many students, its mean would count @{k} times and Y's once.
              $$\frac{@{k}(@{x}) + @{y}}{@{k + 1}} = @{edge}$$
          - title: Let Section X grow
            text: |
              Extra students in X pull the overall mean from @{edge} toward @{x}. So it lies strictly between those values, and it can be close to either.
          - title: See where Quantity B falls
            text: |
              Quantity B is @{B}. @{key == "a" ? "Every possible mean is above it, so Quantity A is greater" : key == "b" ? "Every possible mean is below it, so Quantity B is greater" : "Means on both sides of it are possible, so the relationship cannot be determined"}.
        takeaway: When group sizes obey an inequality, find the weighted average at the boundary and see which way it moves.
      - id: new-hires-lower-the-mean
        title: A group size from a change in the mean
        skill: 2
        kind: chain
        variants:
          - {M: 44, m: 41, a: 6, u: 26, b: 2, v: 62}
          - {M: 42, m: 40, a: 5, u: 28, b: 3, v: 60}
          - {M: 47, m: 43, a: 8, u: 29, b: 3, v: 63}
        let:
          n: (a * (m - u) + b * (v - m)) / (M - m)
        prompt: |
          The mean age of a choir's members was @{M} years. On one day, @{b} members with a mean age of @{v} left, and @{a} people with a mean age of @{u} joined. The mean age became @{m}. How many members does the choir have now?
        number:
          answer: n + a - b
          slips:
            - value: n
              why: That is the size of the choir before the changes.
            - value: n + a
              why: That adds the people who joined but keeps the @{b} who left.
            - value: n - b
              why: That counts only the members who stayed.
            - value: a * (M - u) / (M - m)
              why: That credits the whole drop to the newcomers. The departure of older members lowered the mean too.
        verify: 'near((answer * m - a * u + b * v) / (answer - a + b), M)'
        steps:
          - title: Track the total of the ages
            text: |
              With $n$ members at first, the ages totaled $@{M}n$. The leavers took away $@{b} \times @{v} = @{b * v}$ and the newcomers brought $@{a} \times @{u} = @{a * u}$. The total is now $@{M}n @{signed(a * u - b * v)}$.
          - title: Write that total a second way
            text: |
              The choir gained $@{a} - @{b} = @{a - b}$ members, and its mean is @{m}.
              $$@{M}n @{signed(a * u - b * v)} = @{m}(n + @{a - b})$$
          - title: Solve, then update the count
            text: |
              Collect the terms in $n$ on the left.
              $$\begin{aligned} @{M - m}n &= @{m * (a - b)} @{signed(b * v - a * u)} \\ n &= @{n} \end{aligned}$$
              The choir now has $@{n} + @{a - b} = @{n + a - b}$ members.
        takeaway: When a group changes, update its total and its count separately, then link them with the new mean.
      - id: least-possible-greatest
        title: How small the largest value can be
        skill: 1
        kind: chain
        variants:
          - {M: 20, m: 16}
          - {M: 31, m: 24}
          - {M: 26, m: 19}
        let:
          low: 4 * m - 6
          rest: 7 * M - low
          g: ceil((rest + 3) / 3)
        prompt: |
          Seven different positive integers have a mean of @{M} and a median of @{m}. What is the least possible value of the greatest of the seven integers?
        choice:
          show: '@{it}'
          right: {value: g}
          wrong:
            - value: g - 1
              why: That rounds down. Three different integers no greater than @{g - 1} total at most @{3 * g - 6}, and @{rest} is needed.
            - value: m + 3
              why: That uses seven consecutive integers, whose mean is only @{m}.
            - value: ceil((7 * M - m - 6 + 3) / 3)
              why: That sets the lowest three to 1, 2 and 3, which leaves more of the total for the top three.
            - value: 7 * M - 3 * m - 9
              why: That is the greatest possible value, found by making all the others as small as possible.
        verify: 'best(top) = sum(m - 3:m) + sum(top - 2:top); answer == min(filter(m + 3:200, f(x) = best(x) / 7 >= M))'
        steps:
          - title: Turn the mean into a fixed total
            text: |
              The seven integers add to $7 \times @{M} = @{7 * M}$. The greatest is smallest when the other six take as much of that as they can.
          - title: Make the lower four as large as possible
            text: |
              The fourth integer is the median, and the three below it must all differ.
              $$@{m - 3} + @{m - 2} + @{m - 1} + @{m} = @{low}$$
              So the top three must total at least $@{7 * M} - @{low} = @{rest}$.
          - title: Pack the top three close together
            text: |
              If the greatest is $g$, the other two are at most $g - 1$ and $g - 2$. So $3g - 3 \ge @{rest}$, and the least integer that works is @{g}.
          - title: Check that such a list exists
            text: |
              The top three can be @{rest - 2 * g + 2}, @{g - 2} and @{g}. They are different, lie above the median and total @{rest}.
        takeaway: With a fixed total, you minimize the largest value by making every other value as large as the rules allow.
  - id: spread-and-position
    title: Spread and Position
    cards:
      - title: Quartiles and percentiles
        text: |
          The **quartiles** cut ordered data into four groups of about equal size. The first, $Q_1$, is the median of the lower half, and the third, $Q_3$, is the median of the upper half. The **interquartile range** is $Q_3 - Q_1$.

          **Percentiles** cut the data into hundredths, so $Q_1$, the median and $Q_3$ are the 25th, 50th and 75th percentiles. They count values and do not measure distances. Of 200 different values, about 60 lie between the 20th and 50th percentiles, however close together those two are.
      - title: Reading a boxplot
        text: |
          A boxplot marks five numbers: the least value, $Q_1$, the median, $Q_3$ and the greatest value. Here the range is $18 - 2 = 16$ and the interquartile range is $12 - 6 = 6$.

          Each whisker and each half of the box holds about a quarter of the data. A longer piece holds values that are more spread out, not more of them.
        figures:
          - alt: A boxplot with least value 2, first quartile 6, median 8, third quartile 12 and greatest value 18.
            plot: |
              x 0..20 "Value" step=2
              box 2 6 8 12 18
      - title: Standard deviation is distance from the mean
        text: |
          To find the **standard deviation**, square each value's distance from the mean, average those squares, and take the square root. For 1, 1, 7 and 7, every value is 3 from the mean, so the standard deviation is 3.

          You can usually compare two lists by looking at those distances. The list 1, 4, 4, 7 has the same mean and range, but two of its values sit on the mean, so its standard deviation is smaller. The size of the values themselves is irrelevant.
    problems:
      - id: interquartile-range
        title: The spread of the middle half
        skill: 3
        variants:
          - {xs: [23, 8, 31, 14, 40, 12, 27, 19]}
          - {xs: [45, 62, 38, 51, 90, 41, 58, 47]}
          - {xs: [16, 5, 29, 11, 2, 20, 9, 35]}
        let:
          s: sort(xs)
          q1: (s[2] + s[3]) / 2
          q3: (s[6] + s[7]) / 2
        prompt: |
          What is the interquartile range of the list @{xs}? Take the first and third quartiles to be the medians of the lower and upper halves of the data.
        number:
          answer: q3 - q1
          slips:
            - value: s[8] - s[1]
              why: That is the range of the whole list, not of its middle half.
            - value: s[6] - s[3]
              why: That uses the third and sixth values. Each half has four values, so its median lies between two of them.
        verify: 'mid = median(xs); answer == median(filter(xs, f(x) = x > mid)) - median(filter(xs, g(x) = x < mid))'
        steps:
          - title: Sort the data and split it in half
            text: |
              The lower half is @{s[1:4]}, and the upper half is @{s[5:8]}.
          - title: Find the median of each half
            text: |
              Each half has two middle values.
              $$\begin{aligned} Q_1 &= (@{s[2]} + @{s[3]})/2 = @{q1} \\ Q_3 &= (@{s[6]} + @{s[7]})/2 = @{q3} \end{aligned}$$
          - title: Measure between the quartiles
            text: |
              The middle half of the data spans $@{q3} - @{q1} = @{q3 - q1}$.
        takeaway: The interquartile range is the distance between the medians of the two halves, so extreme values do not affect it.
      - id: rank-by-deviation
        title: Ranking lists by spread
        skill: 4
        prompt: |
          Put these lists in order of standard deviation, from least to greatest.
        order:
          - text: 90, 90, 90, 90
            why: Every value is on the mean, so the standard deviation is 0.
          - text: 44, 50, 50, 56
            why: Two values are 6 from the mean, and the other two are still on it.
          - text: 14, 17, 23, 26
            why: The ends are again 6 from the mean, but the inner values are now 3 from it.
          - text: 1, 1, 13, 13
            why: All four values are a full 6 from the mean.
        verify: std([90, 90, 90, 90]) < std([44, 50, 50, 56]) and std([44, 50, 50, 56]) < std([14, 17, 23, 26]) and std([14, 17, 23, 26]) < std([1, 1, 13, 13])
        steps:
          - title: Find the center of each list
            text: |
              Each list is symmetric, so its mean is halfway between its ends. The means are 90, 50, 20 and 7.
          - title: Write the distances from the mean
            text: |
              Only these distances affect the standard deviation.

              | Mean | Distances |
              |---|---|
              | 90 | 0, 0, 0, 0 |
              | 50 | 6, 0, 0, 6 |
              | 20 | 6, 3, 3, 6 |
              | 7 | 6, 6, 6, 6 |
          - title: Compare the distances place by place
            text: |
              Going down the table, some distances grow and none shrinks. So the standard deviation rises at each row, although three of the lists have the same range.
        takeaway: Standard deviation depends on every value's distance from the mean, not on the size of the values or the range alone.
      - id: two-boxplots
        title: Counting from two boxplots
        skill: 3
        kind: chain
        variants:
          - {nx: 120, ny: 200, t: 70, X: [40, 50, 60, 70, 95], Y: [45, 55, 70, 85, 90]}
          - {nx: 240, ny: 80, t: 60, X: [30, 40, 55, 60, 90], Y: [35, 50, 60, 70, 80]}
          - {nx: 160, ny: 280, t: 80, X: [35, 55, 70, 80, 100], Y: [50, 60, 80, 90, 95]}
        prompt: |
          The boxplots summarize the test scores of @{nx} students at School X and @{ny} students at School Y. No student scored exactly @{t}. How many students at the two schools together scored below @{t}?
        figures:
          - alt: Two boxplots. The five marks for School X are at @{X}. The five marks for School Y are at @{Y}.
            plot: |
              x 20..100 "Score" step=10
              box @{X[1]} @{X[2]} @{X[3]} @{X[4]} @{X[5]} "X"
              box @{Y[1]} @{Y[2]} @{Y[3]} @{Y[4]} @{Y[5]} "Y"
        choice:
          show: '@{it}'
          right: {value: 0.75 * nx + 0.5 * ny}
          wrong:
            - value: 0.25 * nx + 0.5 * ny
              why: That counts the students who scored above @{t}.
            - value: 0.5 * (nx + ny)
              why: That treats @{t} as the median at both schools. At School X it is the right end of the box.
            - value: 0.625 * (nx + ny)
              why: That averages 75% and 50%, as if the schools were the same size.
            - value: 0.5 * nx + 0.25 * ny
              why: That counts only the parts of the boxes below @{t}. Each left whisker holds another quarter of its school.
        verify: 'answer == (nx * count(filter(X, f(x) = x < t)) + ny * count(filter(Y, g(x) = x < t))) / 4'
        steps:
          - title: Find which mark of each plot is at the cutoff
            text: |
              For School X, @{t} is the right end of the box, the third quartile. For School Y, it is the line inside the box, the median.
          - title: Turn each mark into a count
            text: |
              Three quarters of a group lie below its third quartile, and half lie below its median.
              $$\tfrac34 \times @{nx} = @{0.75 * nx}, \quad \tfrac12 \times @{ny} = @{ny / 2}$$
          - title: Add the two schools
            text: |
              Counts can be added where shares cannot: $@{0.75 * nx} + @{ny / 2} = @{0.75 * nx + ny / 2}$ students.
        takeaway: Each of a boxplot's four pieces holds a quarter of its own group, whatever its length.
      - id: count-between-percentiles
        title: A head count from percentiles
        skill: 3
        kind: chain
        variants:
          - {p: 40, n: 280, q: 90}
          - {p: 30, n: 540, q: 85}
          - {p: 60, n: 240, q: 80}
        let:
          N: 100 * n / (75 - p)
        prompt: |
          In a large race, no two runners had the same time. About @{n} of the times lie between the @{ordinal(p)} percentile and the third quartile. Approximately how many lie between the first quartile and the @{ordinal(q)} percentile?
        choice:
          show: '@{commas(it)}'
          right: {value: N * (q - 25) / 100}
          wrong:
            - value: N
              why: That is the number of runners in the whole race.
            - value: N * q / 100
              why: That counts every time below the @{ordinal(q)} percentile, including the lowest quarter.
            - value: N * (q - 75) / 100
              why: That starts from the third quartile instead of the first.
            - value: n * (q - 25) / 100
              why: That takes @{q - 25}% of @{n}, which is only one slice of the runners.
        verify: near(answer / countOf(f(k) = k > 25 and k <= q, 1, 100), n / countOf(g(k) = k > p and k <= 75, 1, 100))
        steps:
          - title: Restate the quartiles as percentiles
            text: |
              The first quartile is the 25th percentile, and the third is the 75th. So the @{n} times are $75 - @{p} = @{75 - p}$ percent of all the times.
          - title: Find the size of the race
            text: |
              Divide the count by its share.
              $$\frac{@{n}}{@{(75 - p) / 100}} = @{commas(N)}$$
          - title: Take the share that is asked for
            text: |
              From the 25th percentile to the @{ordinal(q)} is @{q - 25}% of the runners.
              $$@{(q - 25) / 100} \times @{commas(N)} = @{N * (q - 25) / 100}$$
        takeaway: The difference between two percentile ranks is the percent of the data that lies between them.
      - id: lengthened-list
        title: A list with extra values
        skill: 4
        kind: chain
        variants:
          - {extra: 'a second copy of each of those 20 numbers', test: 1, key: equal, center: 'Doubling both the sum and the count leaves the mean unchanged.', effect: 'Every squared distance now appears twice. Their total doubles, and so does the count.', avg: '\frac{2T}{40}', verdict: 'The two averages are the same, so the quantities are equal.'}
          - {extra: '5 more numbers, each equal to the mean of X', test: 2, key: a, center: 'Values placed exactly on the mean do not move it.', effect: 'Each new value is at a distance of 0. The total of the squares is unchanged, but the count rises.', avg: '\frac{T}{25}', verdict: 'The numbers in X differ, so the total is positive, and sharing it more widely lowers the average. Quantity A is greater.'}
          - {extra: '2 more numbers, one 10 above the mean of X and one 10 below it', test: 3, key: unknown, center: 'The two new values balance each other, so the mean does not move.', effect: 'Each new value adds a squared distance of 100, and the count rises by 2.', avg: '\frac{T + 200}{22}', verdict: 'The new squares raise the average if it was below 100, and lower it if it was above 100. The spread of X is not given, so the relationship cannot be determined.'}
        prompt: |
          List X consists of 20 different numbers. List Y consists of the numbers in X together with @{extra}. Compare the quantities. (Use the population standard deviation, as the GRE does.)

          **Quantity A:** The standard deviation of X

          **Quantity B:** The standard deviation of Y
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That divides by Y's larger count but forgets that the new values add squared distances of their own.
            - id: b
              text: Quantity B is greater
              why: More values need not mean more spread. They raise the standard deviation only if their squared distances are above the old average.
            - id: equal
              text: The two quantities are equal
              why: The lists have the same mean, but that does not give them the same average squared distance from it.
            - id: unknown
              text: The relationship cannot be determined
              why: The numbers in X are unknown, but this change has the same effect on the spread of any such list.
        verify: 'Y(X) = test == 1 ? concat(X, X) : test == 2 ? concat(X, mean(X) * [1, 1, 1, 1, 1]) : concat(X, [mean(X) - 10, mean(X) + 10]); base = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 30]; s = map([0.5, 1, 7], f(k) = sign(round(std(k * base, "uncorrected") - std(Y(k * base), "uncorrected"), 8))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Check whether the mean moves
            text: |
              @{center} So the original numbers keep their distances from the mean.
          - title: Follow the squared distances
            text: |
              Let $T$ be the total of the 20 squared distances in X. @{effect}
          - title: Compare the averages of the squares
            text: |
              Each standard deviation is the square root of such an average.
              $$A^2 = \frac{T}{20}, \quad B^2 = @{avg}$$
              @{verdict}
        takeaway: With the mean unchanged, new values raise or lower the standard deviation according to whether they lie more or less than one standard deviation away.
      - id: combined-range
        title: The widest possible combined range
        skill: 3
        kind: chain
        variants:
          - {mx: 50, rx: 18, my: 62, ry: 25}
          - {mx: 40, rx: 22, my: 49, ry: 15}
          - {mx: 65, rx: 30, my: 80, ry: 24}
        let:
          lo: mx + 2 - rx
          hi: my - 3 + ry
        prompt: |
          Set X consists of 5 different integers, with a median of @{mx} and a range of @{rx}. Set Y consists of 7 different integers, with a median of @{my} and a range of @{ry}. If the two sets are combined into one list, what is the greatest possible range of that list?
        choice:
          show: '@{it}'
          right: {value: hi - lo}
          wrong:
            - value: hi - lo + 5
              why: That puts each median at an end of its set, which would need repeated values.
            - value: rx + ry
              why: That adds the ranges, as if one set ended exactly where the other began. There can be a gap between them.
            - value: hi - lo + 1
              why: That leaves room for only two integers below the median of Y. A set of 7 has three.
            - value: max(rx, ry)
              why: That is the range of the wider set alone. The other set can reach well beyond it.
        verify: 'lows = filter(0:200, f(a) = mx - a >= 2 and a + rx - mx >= 2); highs = filter(0:200, g(b) = b - my >= 3 and my - (b - ry) >= 3); answer == max(max(highs) - min(lows), max(lows) + rx - (min(highs) - ry))'
        steps:
          - title: Decide which way to push each set
            text: |
              Set Y has the higher median. The combined range is greatest when X reaches as low as it can and Y reaches as high as it can.
          - title: Slide X down
            text: |
              Two different integers lie above its median, so its greatest value is at least @{mx + 2}. Its least value is then at least $@{mx + 2} - @{rx} = @{lo}$.
          - title: Slide Y up
            text: |
              Three different integers lie below its median, so its least value is at most @{my - 3}. Its greatest value is then at most $@{my - 3} + @{ry} = @{hi}$.
          - title: Measure between the extremes
            text: |
              Both can happen at once, which gives a range of $@{hi} - @{lo} = @{hi - lo}$.
        takeaway: A range fixes the width of a set, and the median limits how far that width can slide.
  - id: scaling-and-normal
    title: Rescaled Data and the Normal Curve
    cards:
      - title: Shifting and scaling
        text: |
          **Adding** a constant to every value slides the data along the number line. The mean and median move with it, but the range and standard deviation stay the same.

          **Multiplying** every value by a constant multiplies the mean and median by it. It multiplies the range and standard deviation by its absolute value, since a spread is never negative.

          If data with mean 10 and standard deviation 2 are tripled and then raised by 5, the new mean is 35 and the new standard deviation is 6.
      - title: The normal curve
        text: |
          A normal distribution is symmetric about its mean. On each side, about **34%** of the values lie within one standard deviation of the mean, **14%** lie between one and two, and **2%** lie farther out.

          So the points from two standard deviations below to two above are at about the 2nd, 16th, 50th, 84th and 98th percentiles. With mean 100 and standard deviation 15, about 16% of values exceed 115.
        figures:
          - alt: A bell curve cut at each standard deviation from −2 to 2. The bands hold about 2, 14, 34, 34, 14 and 2 percent.
            plot: |
              x -3..3 "Standard deviations from the mean" step=1
              y 0..0.45 hidden
              axes height=130 nogrid
              fn exp(-x^2/2)/sqrt(2*pi)
              line -2,0 -2,0.054 gray thin
              line -1,0 -1,0.242 gray thin
              line 0,0 0,0.399 gray thin
              line 1,0 1,0.242 gray thin
              line 2,0 2,0.054 gray thin
              text -0.5,0.15 "34%"
              text 0.5,0.15 "34%"
              text -1.42,0.04 "14%"
              text 1.42,0.04 "14%"
              text -2.5,0.07 "2%"
              text 2.5,0.07 "2%"
      - title: Percentiles are not evenly spaced
        text: |
          Area under the curve is a share of the data. Near the mean the curve is tall, so a narrow strip holds a large share. In the tails it is low, so the same share needs a wider strip.

          The first standard deviation above the mean takes you up 34 percentiles, and the second only 14. You therefore cannot find a percentile of a normal distribution by simple proportion between two others.
    problems:
      - id: reversed-scale
        title: Spread after a linear rule
        skill: 5
        variants:
          - {M: 12, s: 4, c: 100, k: 3}
          - {M: 9, s: 2.5, c: 80, k: 4}
          - {M: 15, s: 3, c: 200, k: 5}
        prompt: |
          In a typing contest, the numbers of errors made by the contestants have a mean of @{M} and a standard deviation of @{s}. A contestant with $x$ errors receives a score of $@{c} - @{k}x$. What is the standard deviation of the scores?
        number:
          answer: k * s
          slips:
            - value: c - k * s
              why: That puts the standard deviation through the whole rule. The constant @{c} moves every score alike and adds no spread.
            - value: -k * s
              why: The minus sign reverses the order of the contestants, but distances from the mean stay positive.
        verify: near(answer, std([c - k * (M - s), c - k * (M + s)], "uncorrected"))
        steps:
          - title: See what the multiplier does to distances
            text: |
              Two contestants who are 1 error apart are @{k} points apart. Every distance from the mean is multiplied by @{k}, and the minus sign only swaps above with below.
          - title: See what the constant does
            text: |
              Adding @{c} moves every score and the mean by the same amount, so no distance changes.
          - title: Scale the standard deviation
            text: |
              Only the size of the multiplier matters: $@{k} \times @{s} = @{k * s}$.
        takeaway: A standard deviation ignores added constants and is multiplied by the absolute value of a scale factor.
      - id: count-in-a-band
        title: How many fall in a band
        skill: 6
        variants:
          - {N: 1500, M: 180, s: 15}
          - {N: 2400, M: 150, s: 12}
          - {N: 850, M: 210, s: 20}
        prompt: |
          The weights of @{commas(N)} apples are approximately normal, with a mean of @{M} grams and a standard deviation of @{s} grams. Take 68% of the weights to be within one standard deviation of the mean, and 96% within two. How many apples weigh between @{M - s} and @{M + 2 * s} grams?
        number:
          answer: round(0.82 * N)
          slips:
            - value: round(0.96 * N)
              why: That reaches two standard deviations on both sides. The lower limit is only one below the mean.
            - value: round(0.48 * N)
              why: That counts only the apples above the mean.
        verify: near(answer / N, normalCdf(M + 2 * s, M, s) - normalCdf(M - s, M, s), 0.01)
        steps:
          - title: Measure each limit in standard deviations
            text: |
              The lower limit is @{s} grams below the mean, or one standard deviation. The upper limit is @{2 * s} grams above it, or two.
          - title: Take half of each symmetric band
            text: |
              Below the mean we need half of 68%, and above it half of 96%.
              $$34\% + 48\% = 82\%$$
          - title: Apply the share to the apples
            text: |
              The count is $0.82 \times @{commas(N)} = @{commas(0.82 * N)}$.
        takeaway: Split a lopsided band at the mean and add the two sides.
      - id: flat-or-percent-raise
        title: Two ways to give a raise
        skill: 5
        kind: chain
        variants:
          - {stat: standard deviation, key: b, flat: 'Every salary moves by the same amount, so distances from the mean, and the standard deviation, do not change.', scaled: 'So is every distance from the mean, and the standard deviation grows by 5%.', verdict: 'The salaries differ, so the standard deviation is positive and 5% more is a real increase. Quantity B is greater.'}
          - {stat: mean, key: equal, flat: 'Every salary moves by the same amount, so the mean also rises by 3,000 dollars.', scaled: 'So is the mean, and 5% of 60,000 dollars is again 3,000 dollars.', verdict: 'Both plans give a mean of 63,000 dollars, so the quantities are equal.'}
          - {stat: median, key: unknown, flat: 'Every salary moves by the same amount, so the median also rises by 3,000 dollars.', scaled: 'So is the median, whose rise exceeds 3,000 dollars only if it started above 60,000 dollars.', verdict: 'A median can lie above or below the mean, so the relationship cannot be determined.'}
        prompt: |
          The 25 employees of a firm all have different salaries, with a mean of \$60,000. Plan X would raise every salary by \$3,000. Plan Y would instead raise every salary by 5%. Compare the quantities.

          **Quantity A:** The @{stat} of the salaries under Plan X

          **Quantity B:** The @{stat} of the salaries under Plan Y
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: The flat raise is the larger one only for salaries under \$60,000, and it adds nothing to the spread.
            - id: b
              text: Quantity B is greater
              why: That looks only at the high earners. For salaries under \$60,000, the 5% raise is the smaller one.
            - id: equal
              text: The two quantities are equal
              why: The plans cost the same in total, which makes their means equal but not necessarily their @{stat}s.
            - id: unknown
              text: The relationship cannot be determined
              why: The separate salaries are unknown, but each plan's effect on the @{stat} does not depend on how they are distributed.
        verify: 'S(v) = stat == "mean" ? mean(v) : stat == "median" ? median(v) : std(v); sq = map(1:25, "x^2"); pay(k) = 60000 + k * (sq - mean(sq)); s = map([-40, 20, 60], f(k) = sign(round(S(pay(k) + 3000) - S(1.05 * pay(k)), 5))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Treat Plan X as a shift
            text: |
              @{flat}
          - title: Treat Plan Y as a scaling
            text: |
              Every salary is multiplied by 1.05. @{scaled}
          - title: Compare the two effects
            text: |
              @{verdict}
        takeaway: Two changes that have the same effect on the mean can treat the median and the spread differently.
      - id: curved-scores
        title: A score on a new scale
        skill: 5
        kind: chain
        variants:
          - {M: 58, R: 60, M2: 75, R2: 45, x: 74}
          - {M: 46, R: 40, M2: 70, R2: 50, x: 62}
          - {M: 52, R: 75, M2: 78, R2: 45, x: 72}
        let:
          a: R2 / R
          b: M2 - a * M
        prompt: |
          A set of test scores has a mean of @{M} and a range of @{R}. Each score $x$ is replaced by $ax + b$, where $a$ and $b$ are constants and $a > 0$. The new scores have a mean of @{M2} and a range of @{R2}. What does an original score of @{x} become?
        choice:
          show: '@{round(it, 1)}'
          right: {value: a * x + b}
          wrong:
            - value: x + M2 - M
              why: That only shifts the score by the change in the mean, which would leave the range at @{R}.
            - value: a * x
              why: That applies the multiplier but leaves out $b$.
            - value: a * x + M2 - M
              why: That takes $b$ to be the change in the mean, but multiplying by $a$ has already moved the mean.
            - value: M2 + (x - M) / a
              why: That turns the scale factor upside down. It is the new range divided by the old.
        verify: near((answer - M2) / R2, (x - M) / R)
        steps:
          - title: Use the statistic that ignores the shift
            text: |
              Adding $b$ does not affect the range, so the ranges reveal $a$.
              $$a = \frac{@{R2}}{@{R}} = @{a}$$
          - title: Use the mean to find the shift
            text: |
              The mean goes through the same rule as every score.
              $$b = @{M2} - @{a} \times @{M} = @{b}$$
          - title: Convert the score
            text: |
              With both constants known,
              $$@{a} \times @{x} + @{b} = @{a * x + b}$$
              It was @{x - M} above the mean and is now @{a * (x - M)} above, in proportion to the range.
        takeaway: Find a scale factor from a measure of spread, and then find the shift from a measure of center.
      - id: normal-from-two-tails
        title: A normal curve from two tails
        skill: 6
        kind: chain
        variants:
          - {lo: 410, hi: 500}
          - {lo: 640, hi: 760}
          - {lo: 285, hi: 357}
        let:
          s: (hi - lo) / 3
          M: lo + s
        prompt: |
          The lifetimes of a type of battery are normally distributed. About 16% last less than @{lo} hours, and about 2% last more than @{hi} hours. Which of the following is closest to the 84th percentile of the lifetimes? (About 68% of a normal distribution is within one standard deviation of the mean, and about 96% is within two.)
        choice:
          show: '@{round(it)} hours'
          right: {value: M + s}
          wrong:
            - value: M
              why: That is the mean, which is the 50th percentile.
            - value: (lo + hi) / 2
              why: That is simply halfway between the two given times, only half a standard deviation above the mean.
            - value: lo + (hi - lo) * 68 / 82
              why: That spaces the percentiles evenly from the 16th to the 98th. They spread out in the tail.
            - value: hi + s
              why: That adds a standard deviation to @{hi} instead of to the mean.
        verify: 'sd = (hi - lo) / (normalInv(0.98) - normalInv(0.16)); abs(normalCdf(answer, lo - sd * normalInv(0.16), sd) - 0.84) < 0.02'
        steps:
          - title: Place each time on the curve
            text: |
              The middle 68% leaves 16% in each tail, so @{lo} is one standard deviation below the mean. The middle 96% leaves 2% in each tail, so @{hi} is two above.
          - title: Find the standard deviation and the mean
            text: |
              The two times are three standard deviations apart.
              $$\frac{@{hi} - @{lo}}{3} = @{s}$$
              So the mean is $@{lo} + @{s} = @{M}$ hours.
          - title: Locate the wanted percentile
            text: |
              Since $50 + 34 = 84$, it is one standard deviation above the mean: $@{M} + @{s} = @{M + s}$ hours.
        takeaway: Convert tail percents into standard deviations, and two known values fix the whole normal curve.
      - id: percentile-between-two
        title: A percentile between two known ones
        skill: 6
        kind: chain
        variants:
          - {p: 55, q: 95, u: 420, v: 580, key: b}
          - {p: 4, q: 44, u: 130, v: 190, key: a}
          - {p: 15, q: 85, u: 260, v: 350, key: equal}
        let:
          m: (p + q) / 2
          mid: (u + v) / 2
          zp: round(normalInv(p / 100), 3)
          zq: round(normalInv(q / 100), 3)
          zm: round(normalInv(m / 100), 3)
        prompt: |
          A random variable is normally distributed. Its @{ordinal(p)} percentile is @{u}, and its @{ordinal(q)} percentile is @{v}. Compare the quantities.

          **Quantity A:** Its @{ordinal(m)} percentile

          **Quantity B:** @{mid}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That would need the curve to be taller near @{v} than near @{u}, but @{v} is not the closer of the two to the mean.
            - id: b
              text: Quantity B is greater
              why: That would need the curve to be taller near @{u} than near @{v}, but @{u} is not the closer of the two to the mean.
            - id: equal
              text: The two quantities are equal
              why: That spaces percentiles evenly. Halfway in rank is not halfway in value when the curve is taller at one end.
            - id: unknown
              text: The relationship cannot be determined
              why: The mean and standard deviation are not stated, but two percentiles fix both, and the curve's shape is enough to compare.
        verify: 'sd = (v - u) / (normalInv(q / 100) - normalInv(p / 100)); x = normalInv((p + q) / 200, u - sd * normalInv(p / 100), sd); answer == ["b", "equal", "a"][sign(round(x - (u + v) / 2, 3)) + 2]'
        steps:
          - title: Say what each quantity cuts in half
            text: |
              Quantity B halves the **distance** from @{u} to @{v}. Quantity A halves the **area** between them, with @{m - p}% of the distribution on each side.
          - title: See where the curve is taller
            text: |
              The peak is at the 50th percentile. @{key == "b" ? "Both given values lie above it, so the curve falls all the way from the lower one to the higher" : key == "a" ? "Both given values lie below it, so the curve rises all the way from the lower one to the higher" : "The given percentiles are equally far from it on opposite sides, so the region between them is symmetric"}.
            figures:
              - alt: A bell curve with two shaded strips of equal area between @{u} and @{v}. They meet at the @{ordinal(m)} percentile.
                plot: |
                  x -3..3 bare
                  y 0..0.45 hidden
                  axes height=120 nogrid
                  shade exp(-x^2/2)/sqrt(2*pi) on=@{zp}..@{zm} blue
                  shade exp(-x^2/2)/sqrt(2*pi) on=@{zm}..@{zq} orange
                  fn exp(-x^2/2)/sqrt(2*pi)
                  xtick @{zp} "@{u}"
                  xtick @{zq} "@{v}"
          - title: Compare the widths of the two equal areas
            text: |
              @{key == "b" ? "The left strip is taller, so it is narrower and ends before" : key == "a" ? "The left strip is lower, so it is wider and ends beyond" : "The strips are mirror images, so they meet exactly at"} the midpoint, @{mid}. @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "The quantities are equal"}.
        takeaway: Percentiles of a normal distribution crowd together near the mean and spread out in the tails.
