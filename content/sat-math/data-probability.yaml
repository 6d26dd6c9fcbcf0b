skills:
  - Find a mean, median or range from a table or a plot
  - Compare centers and spreads, and predict the effect of changing a value
  - Choose and use a linear or exponential model for a scatterplot
  - Find simple and conditional probabilities from a two-way table
  - Estimate a population value from a sample and its margin of error
  - Judge what a survey or an experiment can support
lessons:
  - id: center-and-spread
    title: Center and Spread
    cards:
      - title: Reading a frequency plot
        text: |
          A bar's height says how many times its value occurs. This plot lists 1, 1, 1, 2, 2, 3, 4. The **median** is the middle value, here the 4th of 7, which is 2. With an even count, average the middle two. The **range** is $4 - 1 = 3$.

          A histogram groups values into intervals, so it hides the exact values. You can still find limits by putting every value at one end of its interval.
        figures:
          - alt: A bar graph shows the value 1 three times, 2 twice, 3 once and 4 once.
            plot: |
              categories "1" "2" "3" "4" title="Value"
              y 0..4 "Frequency" step=1
              axes height=110
              bars 3 2 1 1
      - title: A mean is a total in disguise
        text: |
          The **mean** is the sum divided by the count, so the sum is the mean times the count. Whenever groups are joined or a value is added or removed, work with sums.

          Four quizzes with a mean of 15 total 60 points. A fifth score of 20 makes the total 80, so the new mean is $80 \div 5 = 16$. Averaging 15 and 20 would wrongly give the one new quiz as much weight as the other four.
      - title: Spread and outliers
        text: |
          **Standard deviation** measures how far values typically lie from their mean. You can compare two without calculating: values bunched near the mean give a small one, and values far out give a large one. Adding the same number to every value moves the center and leaves the spread alone.

          An **outlier** pulls the mean toward itself and stretches the range. The median hardly notices, because it depends only on which values are in the middle.
    problems:
      - id: median-from-bars
        title: A median from a bar graph
        skill: 1
        variants:
          - {f: [7, 6, 3, 5, 4]}
          - {f: [2, 4, 5, 6, 8]}
          - {f: [8, 4, 6, 5, 1]}
        let:
          n: sum(f)
          c: cumsum(f)
          lo: floor((n + 1) / 2)
          hi: ceil((n + 1) / 2)
          u: 1 + countOf(g(k) = c[k] < lo, 1, 5)
          w: 1 + countOf(g(k) = c[k] < hi, 1, 5)
          top: sumOf(g(k) = k * (f[k] == max(f)), 1, 5)
        prompt: |
          The bar graph shows how many nights each of @{n} guests stayed at an inn. What is the median number of nights?
        figures:
          - alt: The numbers of guests who stayed 1, 2, 3, 4 and 5 nights are @{f}.
            plot: |
              categories "1" "2" "3" "4" "5" title="Nights"
              y 0..9 "Guests" step=1
              bars @{f[1]} @{f[2]} @{f[3]} @{f[4]} @{f[5]} values
        choice:
          show: '@{round(it, 2)}'
          right: {value: (u + w) / 2}
          wrong:
            - value: '3'
              why: That is the middle label on the axis, which ignores how many guests each bar stands for.
            - value: top
              why: That is the most common stay, which is the mode.
            - value: 'f * [1, 2, 3, 4, 5] / n'
              why: That divides the total nights by the number of guests, which gives the mean.
        verify: answer == median(concat(ones(f[1]), 2 * ones(f[2]), 3 * ones(f[3]), 4 * ones(f[4]), 5 * ones(f[5])))
        steps:
          - title: Find the middle position
            text: |
              The data are the @{n} guests' stays, in order. The middle is at position $(@{n} + 1) \div 2 = @{(n + 1) / 2}$@{lo == hi ? "." : ", halfway between two guests."}
          - title: Keep a running count across the bars
            text: |
              Adding the heights from the left shows that @{c[1]} guests stayed 1 night, @{c[2]} stayed at most 2, @{c[3]} at most 3, and @{c[4]} at most 4.
          - title: Read the value at the middle position
            text: |
              The running count first reaches @{lo} at @{u} nights, so that is the @{ordinal(lo)} guest's stay. @{lo == hi ? "That guest is exactly in the middle, so the" : "The next guest is in the next bar, so average the two stays. The"} median is @{(u + w) / 2} nights.
        takeaway: The median is the middle of the data values, which you find by counting through the frequencies.
      - id: four-edits-to-data
        title: Four edits to one data set
        skill: 2
        variants:
          - {a: 12, b: 18, c: 20, d: 26, g: 34}
          - {a: 31, b: 37, c: 40, d: 48, g: 59}
        prompt: |
          A data set is @{a}, @{b}, @{c}, @{d}, @{g}. Each edit is made to this original set. Match it to exactly those of the mean, median, and range that it changes.
        match:
          - left: Add 3 to every value
            right: Mean and median
            why: The whole set slides up, so both centers move while the ends stay equally far apart.
          - left: Change @{g} to @{g + 40}
            right: Mean and range
            why: The sum and the maximum grow, but the middle value is still @{c}.
          - left: Change @{d} to @{d + 3}
            right: Mean only
            why: The sum grows, but the middle value and both ends stay as they were.
          - left: Move @{a} down 3 and @{g} up 3
            right: Range only
            why: The two changes cancel in the sum and leave the middle alone, but the ends move apart.
        steps:
          - title: Say what each measure depends on
            text: |
              The mean depends on the sum, @{a + b + c + d + g}. The median is the middle value, @{c}. The range depends only on the ends, @{a} and @{g}.
          - title: See which edits change the sum
            text: |
              Adding 3 to every value adds 15, and the two single edits add 40 and 3. Moving the ends in opposite directions adds nothing, so that alone keeps the mean.
          - title: See which edits reach the middle or the ends
            text: |
              Only adding 3 to everything moves the @{c}. The gap between the ends grows when @{g} becomes @{g + 40}, and when the ends are pushed apart.
        takeaway: The mean follows the sum, the median follows the middle, and the range follows the ends.
      - id: compare-two-classes
        title: Comparing two sets of scores
        skill: 2
        kind: chain
        variants:
          - {f: [1, 3, 7, 3, 1], g: [5, 2, 1, 2, 5], s: 2, key: hiB}
          - {f: [4, 3, 1, 3, 4], g: [1, 2, 9, 2, 1], s: 2, key: hiA}
          - {f: [1, 4, 5, 4, 1], g: [1, 4, 5, 4, 1], s: 2, key: equal}
        prompt: |
          The bar graphs show the quiz scores of two classes of 15 students each. Compared with class A, what are the mean and the standard deviation of the scores in class B?
        figures:
          - alt: In class A, the scores 4, 5, 6, 7 and 8 have frequencies @{f}.
            plot: |
              categories "4" "5" "6" "7" "8" title="Score in class A"
              y 0..10 "Students" step=2
              axes height=100
              bars @{f[1]} @{f[2]} @{f[3]} @{f[4]} @{f[5]} values
          - alt: In class B, the scores 6, 7, 8, 9 and 10 have frequencies @{g}.
            plot: |
              categories "6" "7" "8" "9" "10" title="Score in class B"
              y 0..10 "Students" step=2
              axes height=100
              bars @{g[1]} @{g[2]} @{g[3]} @{g[4]} @{g[5]} values
        choice:
          pick: key
          options:
            - id: hiB
              text: Greater mean, greater standard deviation
              why: Higher scores do not mean more spread. Class B's scores lie no farther from their mean than class A's do.
            - id: hiA
              text: Greater mean, smaller standard deviation
              why: That needs class B's scores to be packed more tightly around their mean than class A's, and they are not.
            - id: equal
              text: Greater mean, equal standard deviation
              why: The ranges are equal, but standard deviation also depends on how many scores lie near the ends.
            - id: same
              text: Equal mean, equal standard deviation
              why: Both graphs balance on their middle bar, but the axes differ. That bar is 6 in class A and 8 in class B.
        verify: 'D = (g - f) * [4, 1, 0, 1, 4]; g * [6, 7, 8, 9, 10] > f * [4, 5, 6, 7, 8] and answer == (D > 0 ? "hiB" : D < 0 ? "hiA" : "equal")'
        steps:
          - title: Find each center from the symmetry
            text: |
              Each graph is symmetric, so its mean is its middle score. That is 6 for class A and @{6 + s} for class B.
          - title: Count the scores at each distance from the mean
            text: |
              Spread depends on these distances, not on the scores themselves.

              | Distance | Class A | Class B |
              |---|---|---|
              | 0 | @{f[3]} | @{g[3]} |
              | 1 | @{2 * f[2]} | @{2 * g[2]} |
              | 2 | @{2 * f[1]} | @{2 * g[1]} |
          - title: Compare the typical distances
            text: |
              @{key == "hiB" ? "Class B has more scores far from its mean and fewer at it, so its standard deviation is greater." : key == "hiA" ? "Class B has more scores at its mean and fewer far from it, so its standard deviation is smaller." : "The distances match exactly. Class B is class A moved up 2 points, so the standard deviations are equal."}
        takeaway: Standard deviation depends on distances from the mean, not on how large the values are.
      - id: removed-outlier
        title: The value that was removed
        skill: 2
        kind: chain
        variants:
          - {n: 16, M: 43, m: 40, lo: 29}
          - {n: 21, M: 58, m: 55, lo: 37}
          - {n: 13, M: 76, m: 71, lo: 62}
        let:
          X: n * M - (n - 1) * m
        prompt: |
          A data set of @{n} values has a mean of @{M} and a minimum of @{lo}. When its greatest value is removed, the mean of the remaining values is @{m}. What is the range of the original data set?
        number:
          answer: X - lo
          slips:
            - value: X
              why: That is the greatest value. The range is its distance from the minimum.
            - value: n * (M - m) - lo
              why: That uses @{n} values for both sums, but only @{n - 1} remain after the removal.
        verify: near(lo + answer - M, (n - 1) * (M - m))
        steps:
          - title: Turn both means into sums
            text: |
              The second mean is shared among one value fewer.
              $$\begin{aligned} @{n} \times @{M} &= @{n * M} \\ @{n - 1} \times @{m} &= @{(n - 1) * m} \end{aligned}$$
          - title: Find the value that left
            text: |
              It is the only difference between the two sums.
              $$@{n * M} - @{(n - 1) * m} = @{X}$$
          - title: Measure from the minimum
            text: |
              That value was the maximum, so the range was $@{X} - @{lo} = @{X - lo}$.
        takeaway: The difference between the sums before and after reveals a value that was added or removed.
      - id: missing-frequency
        title: A frequency from the mean
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 6, c: 9, M: 4.2}
          - {a: 4, b: 7, c: 9, M: 3.75}
          - {a: 2, b: 4, c: 8, M: 4.5}
        let:
          n: a + b + c
          S: 2 * a + 3 * b + 4 * c
          K: round((M * n - S) / (5 - M), 6)
        prompt: |
          The table shows all the ratings that customers gave a restaurant. The mean rating is exactly @{M}.

          | Rating | Customers |
          |---|---|
          | 2 | @{a} |
          | 3 | @{b} |
          | 4 | @{c} |
          | 5 | $k$ |

          How many customers gave a rating?
        choice:
          show: '@{it}'
          right: {value: K + n}
          wrong:
            - value: K
              why: That is $k$, the number who gave a 5. The other @{n} customers count too.
            - value: S + 5 * K
              why: That is the sum of all the ratings, not the number of them.
            - value: n + (M * n - S) / 5
              why: That divides the sum by @{n} only. The $k$ customers add to the count as well as to the sum.
        verify: answer == round(answer) and near(a * (M - 2) + b * (M - 3) + c * (M - 4), (answer - a - b - c) * (5 - M))
        steps:
          - title: Write the sum and the count
            text: |
              Each rating counts as often as it was given.
              $$2(@{a}) + 3(@{b}) + 4(@{c}) = @{S}$$
              With the fives, the sum is $@{S} + 5k$ and the count is $@{n} + k$.
          - title: Set the sum equal to the mean times the count
            text: |
              The unknown appears on both sides.
              $$\begin{aligned} @{S} + 5k &= @{M}(@{n} + k) \\ @{5 - M}k &= @{M * n - S} \\ k &= @{K} \end{aligned}$$
          - title: Count every customer
            text: |
              The question asks for the whole second column, and $@{n} + @{K} = @{n + K}$.
        takeaway: An unknown frequency belongs in both the sum and the count of a mean.
      - id: greatest-mean-from-histogram
        title: What a histogram allows
        skill: 1
        kind: chain
        variants:
          - {f: [3, 8, 5, 4]}
          - {f: [6, 7, 4, 3]}
          - {f: [2, 4, 8, 6]}
        let:
          S: f * [19, 29, 39, 49]
        prompt: |
          The histogram summarizes a data set of 20 **integers**. The first bar counts the integers that are at least 10 but less than 20, the second those that are at least 20 but less than 30, and so on. What is the greatest possible mean of the data set?
        figures:
          - alt: A histogram has four bars of width 10 from 10 to 50, with frequencies @{f}.
            plot: |
              x 10..50 "Value" step=10
              y 0..10 "Frequency" step=2
              histogram 10..50 @{f[1]} @{f[2]} @{f[3]} @{f[4]} values
        choice:
          show: '@{it}'
          right: {value: S / 20}
          wrong:
            - value: S / 20 + 1
              why: That uses 20, 30, 40 and 50, but each interval leaves out its upper end.
            - value: S / 20 - 4
              why: That uses the middle of each bar, which estimates the mean but does not make it greatest.
            - value: S / 20 - 9
              why: That uses the bottom of each interval, which gives the least possible mean.
        verify: near(answer, sumOf(g(k) = f[k] * max(filter(0:60, ok(v) = floor(v / 10) == k)), 1, 4) / sum(f))
        steps:
          - title: Choose the values that make the sum largest
            text: |
              The bars fix only each value's interval. The greatest integers allowed are 19, 29, 39 and 49.
          - title: Weight each by its frequency
            text: |
              Nothing stops all the values in a bar from being equal.
              $$\begin{aligned} &@{f[1]}(19) + @{f[2]}(29) = @{19 * f[1] + 29 * f[2]} \\ &@{f[3]}(39) + @{f[4]}(49) = @{39 * f[3] + 49 * f[4]} \end{aligned}$$
              The greatest possible sum is @{S}.
          - title: Share the sum among the values
            text: |
              There are 20 values, not 4.
              $$\frac{@{S}}{20} = @{S / 20}$$
        takeaway: A histogram gives only limits on the mean, found by pushing every value to one end of its interval.
  - id: scatterplots-and-tables
    title: Scatterplots and Two-Way Tables
    cards:
      - title: A line of best fit predicts
        text: |
          The dots are **actual** values, and the line gives **predicted** ones. At $x = 4$ the line predicts 6, but the dot is at 8, which is 2 more than predicted.

          For the line's slope, use two points on the line, not two dots. Here $(0, 2)$ and $(8, 10)$ give a slope of 1. Look at the axes before reading an intercept, because the left edge of a plot is not always $x = 0$.
        figures:
          - alt: Seven dots scatter about a line from (0, 2) to (8, 10). The dot at (4, 8) lies 2 above the line.
            plot: |
              x 0..8 "x" step=2
              y 0..12 "y" step=2
              axes height=130
              line 0,2 8,10 orange
              scatter 1,3.4 2,3.2 3,4.4 4,8 5,6.3 6,7.4 7,9.3 blue
      - title: Linear or exponential
        text: |
          If equal steps in $x$ **add** about the same amount to $y$, the dots follow a line. If they **multiply** $y$ by about the same factor, the dots curve, and $y = a(b)^x$ fits better.

          Values near 10, 15, 22 and 34 at $x = 0, 1, 2, 3$ have growing gaps, but each is about 1.5 times the one before. So $y = 10(1.5)^x$ is a good model. A falling curve has a base between 0 and 1.
      - title: A condition shrinks the total
        text: |
          A probability is the favorable count over the count you are choosing from.

          | Grade | Band | No band |
          |---|---|---|
          | 9th | 12 | 28 |
          | 10th | 18 | 42 |

          Of all 100 students, the probability of picking a 9th grader in band is $\frac{12}{100}$. **Given** that the student is in band, only that column's 30 students are possible, so the probability of a 9th grader is $\frac{12}{30}$. Given a 9th grader, the probability of band is $\frac{12}{40}$.
    problems:
      - id: actual-minus-predicted
        title: A data point against its prediction
        skill: 3
        variants:
          - {p: 4, Y: 60, q: 6, Z: 40}
          - {p: 6, Y: 80, q: 4, Z: 25}
          - {p: 6, Y: 60, q: 4, Z: 40}
        let:
          P: 20 + 5 * p
        prompt: |
          The scatterplot shows the ages and heights of nine shrubs, with a line of best fit. For the shrub that is @{p} years old, the actual height is $k\%$ greater than the height that the line predicts. What is the value of $k$?
        figures:
          - alt: A line of best fit runs from (0, 20) to (10, 70). Nine dots scatter about it, including one at (@{p}, @{Y}).
            plot: |
              x 0..10 "Age (years)" step=1
              y 0..90 "Height (inches)" step=10
              axes height=190
              line 0,20 10,70 orange
              scatter 1,26 2,26 3,34 @{p},@{Y} 5,41 @{q},@{Z} 7,52 8,61 9,63 blue
        number:
          answer: 100 * (Y - P) / P
          slips:
            - value: Y - P
              why: That is the gap in inches, which must still be compared with the predicted height.
            - value: 100 * (Y - P) / Y
              why: That divides by the actual height. The comparison is with the predicted height.
        verify: near((20 + (70 - 20) * p / 10) * (1 + answer / 100), Y)
        steps:
          - title: Read the dot and the line at that age
            text: |
              Above @{p} years, the dot shows an actual height of @{Y} inches. The line passes through @{P} inches, the prediction.
          - title: Find the vertical gap
            text: |
              The shrub is $@{Y} - @{P} = @{Y - P}$ inches taller than predicted.
          - title: Compare the gap with the prediction
            text: |
              The predicted height follows the word "than", so it is the base of the percent.
              $$k = \frac{@{Y - P}}{@{P}} \times 100 = @{100 * (Y - P) / P}$$
        takeaway: Actual values come from the dots, and predicted values come from the line.
      - id: given-not-one-group
        title: A probability with one group ruled out
        skill: 4
        variants:
          - {a: 24, b: 16, c: 18, d: 22, g: 12, h: 28}
          - {a: 35, b: 15, c: 21, d: 19, g: 14, h: 26}
          - {a: 20, b: 30, c: 27, d: 13, g: 23, h: 27}
        let:
          T: a + b + c + d + g + h
          N: c + d + g + h
        prompt: |
          The table shows the orders at a café one morning.

          | Size | Hot | Iced |
          |---|---|---|
          | Small | @{a} | @{b} |
          | Medium | @{c} | @{d} |
          | Large | @{g} | @{h} |

          One order is selected at random. What is the probability that it is hot, given that it is **not** small?
        choice:
          show: '$@{frac(it)}$'
          right: {value: (c + g) / N}
          wrong:
            - value: (c + g) / T
              why: That divides by all @{T} orders, but the small ones have been ruled out.
            - value: (c + g) / (a + c + g)
              why: That reverses the condition. It is the probability that an order is not small, given that it is hot.
            - value: (a + c + g) / T
              why: That is the probability of a hot order with no condition on size.
        verify: T = a + b + c + d + g + h; near(a / T + answer * (1 - (a + b) / T), (a + c + g) / T)
        steps:
          - title: Count the orders that meet the condition
            text: |
              "Not small" leaves the medium and large rows.
              $$@{c} + @{d} + @{g} + @{h} = @{N}$$
          - title: Count the favorable orders among them
            text: |
              Only hot orders in those two rows qualify, and $@{c} + @{g} = @{c + g}$.
          - title: Form the fraction
            text: |
              Each of the @{N} remaining orders is equally likely.
              $$\frac{@{c + g}}{@{N}} = @{frac(c + g, N)}$$
        takeaway: The group named after "given" is the denominator.
      - id: curved-scatter-model
        title: A model for a curved pattern
        skill: 3
        variants:
          - {A: 80, b: 0.7, v: [81, 55, 40, 26, 20, 13, 10]}
          - {A: 90, b: 0.6, v: [89, 55, 31, 20, 11, 8, 4]}
          - {A: 70, b: 0.8, v: [71, 55, 46, 35, 30, 22, 19]}
        prompt: |
          Which equation is the most appropriate model for the data in the scatterplot?
        figures:
          - alt: At x = 0, 1, 2, 3, 4, 5 and 6, the dots have heights of about @{v}.
            plot: |
              x 0..7 "x" step=1
              y 0..100 "y" step=10
              axes height=190
              scatter 0,@{v[1]} 1,@{v[2]} 2,@{v[3]} 3,@{v[4]} 4,@{v[5]} 5,@{v[6]} 6,@{v[7]}
        choice:
          right:
            value: '"A*b^x"'
            text: $y = @{A}(@{b})^x$
          wrong:
            - value: '"A*(1 - b)^x"'
              text: $y = @{A}(@{1 - b})^x$
              why: That uses the share lost as the base, and it predicts only @{A * (1 - b)} at $x = 1$.
            - value: '"A*(2 - b)^x"'
              text: $y = @{A}(@{2 - b})^x$
              why: A base greater than 1 makes the values grow, but the dots fall.
            - value: '"A - A*(1 - b)*x"'
              text: $y = @{A} - @{A * (1 - b)}x$
              why: That fits the first two dots, but it is negative by $x = 6$, while the dots level off.
        verify: sumOf(g(k) = abs(at(answer, k - 1) - v[k]), 1, 7) < 15
        steps:
          - title: Look at how the drops change
            text: |
              The first step falls by about @{v[1] - v[2]} and the last by only about @{v[6] - v[7]}. A line would fall by equal amounts, so an exponential model fits better.
          - title: Estimate the start and the multiplier
            text: |
              The value at $x = 0$ is near @{A}. The base is the ratio of one height to the one before.
              $$\frac{@{v[2]}}{@{v[1]}} \approx @{b}$$
          - title: Test the model farther along
            text: |
              At $x = 4$ it predicts $@{A}(@{b})^4 \approx @{fix(A * b^4, 1)}$, close to the dot at about @{v[5]}.
        takeaway: Test a model at a point far from the start, since many models fit the first two dots.
      - id: fit-with-offset-axis
        title: An equation for a line of best fit
        skill: 3
        kind: chain
        variants:
          - {x0: 60, y0: 40, m: 3}
          - {x0: 50, y0: 20, m: 2}
          - {x0: 70, y0: 60, m: 4}
        let:
          y1: y0 + 20 * m
          b: y0 - m * x0
        prompt: |
          The scatterplot shows the high temperature $x$, in degrees Fahrenheit, and the number of cold drinks $y$ that a kiosk sold on each of eight days. Which equation best represents the line of best fit shown?
        figures:
          - alt: The x-axis runs from @{x0} to @{x0 + 20}. Eight dots scatter about a line from (@{x0}, @{y0}) to (@{x0 + 20}, @{y1}).
            plot: |
              x @{x0}..@{x0 + 20} "Temperature (°F)" step=5
              y 0..@{y1 + 20} "Drinks sold" step=20
              line @{x0},@{y0} @{x0 + 20},@{y1} orange
              scatter @{x0 + 2},@{y0 + 2 * m + 6} @{x0 + 4},@{y0 + 4 * m - 7} @{x0 + 7},@{y0 + 7 * m - 5} @{x0 + 9},@{y0 + 9 * m + 8} @{x0 + 11},@{y0 + 11 * m + 4} @{x0 + 13},@{y0 + 13 * m - 8} @{x0 + 16},@{y0 + 16 * m + 7} @{x0 + 18},@{y0 + 18 * m - 5} blue
        choice:
          show: '$y = @{poly(it)}$'
          right: {value: '[m, b]'}
          wrong:
            - value: '[m, y0]'
              why: That takes the height at the left edge as the intercept, but that edge is $x = @{x0}$.
            - value: '[m, -b]'
              why: That subtracts in the wrong order for the intercept, and it predicts @{m * x0 - b} drinks at $x = @{x0}$.
            - value: '[m / 4, y0]'
              why: That counts grid squares for the slope and reads the left edge as $x = 0$, ignoring the numbers on the axes.
        verify: near(answer * [x0, 1], y0) and near(answer * [x0 + 20, 1], y0 + 20 * m)
        steps:
          - title: Find the slope from points on the line
            text: |
              Using the numbers on the axes, the line runs from $(@{x0}, @{y0})$ to $(@{x0 + 20}, @{y1})$.
              $$m = \frac{@{y1} - @{y0}}{@{x0 + 20} - @{x0}} = @{m}$$
          - title: Check where the horizontal axis begins
            text: |
              It begins at @{x0}, so the $y$-intercept is out of view and has to be calculated.
          - title: Solve for the intercept
            text: |
              Put the first point into $y = @{m}x + b$.
              $$b = @{y0} - @{m}(@{x0}) = @{b}$$
              A negative intercept is no problem, since the model is not meant for temperatures near 0.
        takeaway: The left edge of a plot shows the y-intercept only when the x-axis starts at zero.
      - id: missing-cell
        title: A missing entry from a probability
        skill: 4
        kind: chain
        variants:
          - {a: 42, b: 18, c: 35, p: 3, q: 5}
          - {a: 56, b: 25, c: 48, p: 4, q: 9}
          - {a: 63, b: 21, c: 50, p: 5, q: 8}
        let:
          X: p * b / (q - p)
        prompt: |
          The table shows the results of all the driving tests at two centers in one week.

          | Center | Passed | Failed |
          |---|---|---|
          | North | @{a} | @{b} |
          | South | @{c} | $x$ |

          If one of the failed tests is selected at random, the probability that it was taken at South is $\frac{@{p}}{@{q}}$. How many tests in all were taken at South?
        number:
          answer: X + c
          slips:
            - value: X
              why: That is $x$, the failed tests at South. Its passed tests count too.
            - value: c + p * c / (q - p)
              why: That divides by South's row total. The selection is made from the failed tests, which form a column.
        verify: near(b / (b + answer - c), 1 - p / q)
        steps:
          - title: Identify the group being chosen from
            text: |
              The selection is among the $@{b} + x$ failed tests, of which $x$ were at South.
              $$\frac{x}{@{b} + x} = \frac{@{p}}{@{q}}$$
          - title: Solve the proportion
            text: |
              Cross-multiplying puts $x$ on both sides.
              $$\begin{aligned} @{q}x &= @{p * b} + @{p}x \\ @{q - p}x &= @{p * b} \\ x &= @{X} \end{aligned}$$
          - title: Total the row for South
            text: |
              Its tests are the passes and the failures together, $@{c} + @{X} = @{c + X}$.
        takeaway: An unknown cell appears in its row and column totals, so it is in the denominator as well.
      - id: table-from-percents
        title: Which supplier sent the faulty part
        skill: 4
        kind: chain
        variants:
          - {s: 70, p: 2, q: 6}
          - {s: 60, p: 3, q: 8}
          - {s: 80, p: 4, q: 10}
        let:
          A: s * p / 10
          B: (100 - s) * q / 10
        prompt: |
          Of 1,000 parts in a warehouse, @{s}% came from supplier A and the rest from supplier B. Of the parts from A, @{p}% are faulty, and of those from B, @{q}% are faulty. If a faulty part is selected at random, what is the probability that it came from B?
        choice:
          show: '$@{frac(it)}$'
          right: {value: B / (A + B)}
          wrong:
            - value: q / 100
              why: That is the probability that a part is faulty, given that it came from B, which reverses the condition.
            - value: q / (p + q)
              why: That compares the two fault rates as if the suppliers had sent equal numbers of parts.
            - value: B / 1000
              why: That divides by all 1,000 parts, but the selection is among the faulty ones.
        verify: near(answer / (1 - answer), ((100 - s) / s) * (q / p))
        steps:
          - title: Turn the percents into a table of counts
            text: |
              Supplier A sent @{10 * s} parts and B sent @{1000 - 10 * s}. Each fault rate applies to its own supplier, so $@{p / 100} \times @{10 * s} = @{A}$ and $@{q / 100} \times @{1000 - 10 * s} = @{B}$.

              | Supplier | Faulty | Sound |
              |---|---|---|
              | A | @{A} | @{10 * s - A} |
              | B | @{B} | @{1000 - 10 * s - B} |
          - title: Keep only the column being chosen from
            text: |
              The part is known to be one of the $@{A} + @{B} = @{A + B}$ faulty parts.
          - title: Find supplier B's share of that column
            text: |
              Of those, @{B} came from B.
              $$\frac{@{B}}{@{A + B}} = @{frac(B, A + B)}$$
        takeaway: When a conditional probability is given in percents, build the two-way table of counts first.
  - id: samples-and-studies
    title: Samples and Studies
    cards:
      - title: From a sample to a population
        text: |
          A **random** sample tends to resemble the population that it was drawn from. If 12 of 50 randomly chosen lockers are empty, the best estimate for 800 lockers is $\frac{12}{50} \times 800 = 192$.

          The result extends only to the group that had a chance of being chosen. A sample of volunteers, or of people found in one convenient place, may be biased, and making it larger does not remove the bias.
      - title: What a margin of error says
        text: |
          An estimate of 24% with a margin of error of 5% means that values from 19% to 29% are **plausible** for the whole population. Values outside are unlikely, though not impossible.

          The margin describes the population's percent or mean. It says nothing about where individual values lie. Other things being equal, a larger random sample gives a smaller margin, while the size of a large population makes almost no difference.
      - title: Two kinds of randomness
        text: |
          **Random selection** decides who is in the study. It lets you generalize to the population that was sampled.

          **Random assignment** decides who gets which treatment. It makes the groups alike in other ways, so a difference too large for chance can be credited to the treatment.

          When people choose their own group, a study shows only an association. People who choose to take vitamins, for example, may also exercise more.
    problems:
      - id: scale-up-a-lead
        title: Estimating a lead from a sample
        skill: 5
        variants:
          - {N: 6400, n: 250, a: 135, b: 90}
          - {N: 9000, n: 400, a: 212, b: 156}
          - {N: 7500, n: 300, a: 168, b: 102}
        prompt: |
          A random sample of @{n} of a town's @{commas(N)} voters were asked where to build a library. Of these, @{a} chose downtown, @{b} chose the riverside, and the rest had no preference. Based on the sample, what is the best estimate of how many more of the town's voters prefer downtown than the riverside?
        number:
          answer: N * (a - b) / n
          slips:
            - value: a - b
              why: That is the lead within the sample, before scaling up to the town.
            - value: N * a / n
              why: That estimates everyone who prefers downtown, not the lead over the riverside.
        verify: near(answer + b * (N / n), a * (N / n))
        steps:
          - title: Find the lead within the sample
            text: |
              Downtown was chosen by $@{a} - @{b} = @{a - b}$ more of the sampled voters.
          - title: Write it as a share of the sample
            text: |
              Voters with no preference still count, since the town has them too.
              $$\frac{@{a - b}}{@{n}} = @{(a - b) / n}$$
          - title: Apply that share to the town
            text: |
              The sample was random, so the town should split in about the same way.
              $$@{(a - b) / n} \times @{commas(N)} = @{commas(N * (a - b) / n)}$$
        takeaway: It is a random sample's proportions, not its counts, that carry over to the population.
      - id: four-study-designs
        title: Four designs for one study
        skill: 6
        prompt: |
          Four studies at a college each find that students who use flashcards score significantly higher than those who do not. Match each design to the strongest conclusion that it supports.
        match:
          - left: Random sample, method assigned at random
            right: Cause, across the college
            why: Assignment supports cause, and selection extends it to the college.
          - left: Volunteers, method assigned at random
            right: Cause, for students like those studied
            why: The groups are comparable, but volunteers may not represent the college.
          - left: Random sample, own choice of method
            right: Association, across the college
            why: The sample represents the college, but those who choose flashcards may differ in other ways.
          - left: Volunteers, own choice of method
            right: Association, for students like those studied
            why: With neither kind of randomness, the study can neither generalize nor show cause.
        steps:
          - title: Ask who decided on the study method
            text: |
              If students chose, the more motivated ones may have picked flashcards and scored higher anyway. Only random assignment rules that out and supports cause.
          - title: Ask how students entered the study
            text: |
              A random sample stands for the whole college. Volunteers stand only for students like themselves.
          - title: Put the two answers together
            text: |
              The first answer chooses between cause and association, and the second sets how far the claim reaches. Each design has a different combination.
        takeaway: Random assignment supports cause, and random selection supports generalizing.
      - id: meaning-of-a-margin
        title: What an estimate makes plausible
        skill: 5
        variants:
          - {n: 120, m: 182, E: 4}
          - {n: 150, m: 164, E: 3}
        prompt: |
          From a random sample of @{n} apples in a large shipment, an inspector estimates a mean mass of @{m} grams, with a margin of error of @{E} grams. Which is the most appropriate conclusion about the interval from @{m - E} to @{m + E} grams?
        choice:
          right: It plausibly contains the mean mass for the shipment
          wrong:
            - text: It plausibly contains the masses of most apples in the shipment
              why: The margin describes uncertainty about the mean. Single apples vary far more than a mean of @{n} does.
            - text: It certainly contains the mean mass for the shipment
              why: A random sample is occasionally unusual, so a mean outside the interval is unlikely but possible.
            - text: It plausibly contains the mean mass for every shipment
              why: Only this shipment was sampled, so the estimate does not extend to others.
        steps:
          - title: Name the quantity being estimated
            text: |
              The sample's mean is known to be @{m} grams. What is unknown is the mean of all the apples in this shipment.
          - title: See where the interval comes from
            text: |
              It extends one margin of error each way, from $@{m} - @{E} = @{m - E}$ to $@{m} + @{E} = @{m + E}$ grams. So it is about that mean, not about single apples.
          - title: Match the wording to the evidence
            text: |
              A sample can make values plausible but never certain, and it speaks only for the shipment that it came from.
        takeaway: A margin of error gives plausible values for a population mean, not limits on individuals.
      - id: why-margins-differ
        title: Two polls with different margins
        skill: 5
        variants:
          - {p: 46, a: 3, b: 6}
          - {p: 58, a: 2, b: 5}
        prompt: |
          Two polls each used a random sample of the adults in one large city, and each found that @{p}% support a new bus line. Computed by the same method, the margin of error is @{a}% for poll P and @{b}% for poll Q. Which conclusion is best supported?
        choice:
          right: Poll P had more supporters in its sample
          wrong:
            - text: Poll Q had more supporters in its sample
              why: That would need Q to have the larger sample, but a larger sample gives a smaller margin.
            - text: The samples had equal numbers of supporters
              why: The percents are equal, but they are percents of samples of different sizes.
            - text: Poll Q recorded more answers incorrectly
              why: A margin of error measures chance variation between samples, not mistakes in recording.
        steps:
          - title: List what the polls have in common
            text: |
              They share a population, a method and an estimate of @{p}%. The one thing left that affects the margin is the sample size.
          - title: Decide which sample was larger
            text: |
              Chance evens out more in a larger sample. Poll P's margin of @{a}% is the smaller, so P asked more people.
          - title: Compare the counts of supporters
            text: |
              Each count is @{p}% of its sample, so the larger sample, P, holds more supporters.
        takeaway: With everything else equal, a smaller margin of error points to a larger sample.
      - id: reach-of-a-survey
        title: How far a finding reaches
        skill: 6
        kind: chain
        prompt: |
          A researcher selected 300 members at random from the membership list of a city's largest gym. Members who said that they exercise in the morning reported significantly more sleep than the other members. Which conclusion is best supported?
        choice:
          right: Morning exercise is associated with more reported sleep among this gym's members
          wrong:
            - text: Morning exercise causes an increase in reported sleep among this gym's members
              why: Members chose when to exercise. Those who sleep well may simply find mornings easier.
            - text: Morning exercise is associated with more reported sleep among all adults in the city
              why: Adults outside this gym had no chance of being selected, and they may differ from its members.
            - text: No association can be inferred for any gym members beyond the 300 who were selected
              why: The 300 were selected at random, so they do represent the list that they came from.
        steps:
          - title: Find who could have been selected
            text: |
              The sample was drawn at random from one gym's list. It represents that gym's members, and no wider group.
          - title: Check whether a treatment was assigned
            text: |
              The researcher only asked questions. Something else, such as work hours, could affect both when members exercise and how long they sleep.
          - title: Take the strongest claim within both limits
            text: |
              The study supports an association, not a cause, and it does so for the members of this gym.
        takeaway: The word "random" supports a claim of cause only when it describes how treatments were assigned.
      - id: plausible-count-of-others
        title: A plausible count for a population
        skill: 5
        kind: chain
        variants:
          - {N: 12000, p: 36, E: 4}
          - {N: 25000, p: 28, E: 3}
          - {N: 8000, p: 62, E: 5}
        let:
          q: 100 - p
          lo: N * (q - E) / 100
          hi: N * (q + E) / 100
        prompt: |
          A random sample of a town's @{commas(N)} households was surveyed. It is estimated that @{p}% of the households have a garden, with a margin of error of @{E}%. Which is a plausible number of households in the town that do **not** have a garden?
        choice:
          show: '@{commas(it)}'
          right: {value: N * (q + E - 1) / 100}
          wrong:
            - value: N * p / 100
              why: That is the estimate for households that do have a garden.
            - value: N * (q - 2 * E + 1) / 100
              why: That is @{q - 2 * E + 1}% of the town, which would need a margin wider than @{E}% on each side.
            - value: N * (100 - E) / 100
              why: That subtracts only the margin of error from the whole town, not the households with gardens.
        verify: abs(100 * (N - answer) / N - p) <= E
        steps:
          - title: Find the plausible percents for the group surveyed
            text: |
              The margin extends each way from @{p}%, so between @{p - E}% and @{p + E}% plausibly have a garden.
          - title: Switch to the other group
            text: |
              Every other household has no garden. Subtracting each end from 100% gives @{q - E}% to @{q + E}%.
          - title: Turn the percents into households
            text: |
              Both are percents of the whole town.
              $$\begin{aligned} @{(q - E) / 100} \times @{commas(N)} &= @{commas(lo)} \\ @{(q + E) / 100} \times @{commas(N)} &= @{commas(hi)} \end{aligned}$$
              Of the numbers offered, only @{commas(N * (q + E - 1) / 100)} lies between these.
        takeaway: Scale both ends of a plausible interval to the population, for the group that is asked about.
