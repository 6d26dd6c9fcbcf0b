skills:
  - Read and plot points in all four quadrants
  - Compare values on bar and line graphs
  - Find and use the mean
  - Find the median, mode and range
  - Find probabilities for dice and spinners
  - Predict counts over many trials
lessons:
  - id: reading-graphs
    title: Points and Graphs
    cards:
      - title: Across, then up
        text: |
          An **ordered pair** $(x, y)$ gives directions from the origin, where the axes cross. The first number moves right, or left if negative. The second moves up, or down if negative.

          The axes cut the plane into four **quadrants**, numbered counterclockwise from the upper right.
        figures:
          - alt: Quadrant I is upper right, II upper left, III lower left and IV lower right. The point (2, 1) is marked.
            plot: |
              x -4..4 "x" step=1
              y -4..4 "y" step=1
              text 2.5,3.4 "I"
              text -2.5,3.4 "II"
              text -2.5,-3.4 "III"
              text 2.5,-3.4 "IV"
              point 2,1 "(2, 1)"
      - title: Read the scale first
        text: |
          A bar's height, or a point's height on a line graph, is read against the numbers on the axis. One grid step may stand for more than one unit, and the axis may not start at zero.

          On a line graph with equal time steps, the steepest piece shows the largest change.
    problems:
      - id: name-the-point
        title: Reading a point's coordinates
        skill: 1
        variants:
          - {a: -4, b: 2}
          - {a: 3, b: -2}
          - {a: -2, b: -4}
        prompt: |
          What are the coordinates of point P?
        figures:
          - alt: 'P is @{abs(a)} units @{a < 0 ? "left" : "right"} of the origin and @{abs(b)} units @{b < 0 ? "down" : "up"}.'
            plot: |
              x -5..5 "x" step=1
              y -5..5 "y" step=1
              point @{a},@{b} "P" orange
        choice:
          show: '$(@{it[1]}, @{it[2]})$'
          right: {value: '[a, b]'}
          wrong:
            - value: '[b, a]'
              why: That gives the vertical move first. The sideways move comes first.
            - value: '[-a, b]'
              why: That point is at the same height, but on the other side of the vertical axis.
            - value: '[a, -b]'
              why: That point is on the other side of the horizontal axis.
        verify: norm(answer - [a, b]) == 0
        steps:
          - title: Go sideways from the origin
            text: |
              To line up with P, move @{abs(a)} units @{a < 0 ? "left" : "right"}. So $x = @{a}$.
          - title: Go vertically to the point
            text: |
              From there, move @{abs(b)} units @{b < 0 ? "down" : "up"}. So $y = @{b}$.
          - title: Write the moves in order
            text: |
              As in the alphabet, $x$ comes before $y$, giving $(@{a}, @{b})$.
        takeaway: An ordered pair gives the horizontal position first and the vertical one second.
      - id: four-quadrants
        title: Quadrants from signs
        skill: 1
        prompt: |
          Match each point to its quadrant.
        match:
          - left: $(6, 9)$
            right: Quadrant I
            why: Right and up leads to the upper right.
          - left: $(-9, 6)$
            right: Quadrant II
            why: Left and up leads to the upper left.
          - left: $(-6, -9)$
            right: Quadrant III
            why: Left and down leads to the lower left.
          - left: $(9, -6)$
            right: Quadrant IV
            why: Right and down leads to the lower right.
        steps:
          - title: Use the first sign to choose a side
            text: |
              The sizes do not matter. The points $(6, 9)$ and $(9, -6)$ are on the right, and the other two are on the left.
          - title: Use the second sign to choose top or bottom
            text: |
              The points $(6, 9)$ and $(-9, 6)$ are above the horizontal axis, and the other two are below it.
          - title: Number the corners counterclockwise
            text: |
              Upper right is I, upper left is II, lower left is III and lower right is IV.
        takeaway: The two signs alone decide a point's quadrant.
      - id: how-many-more
        title: Comparing two bars
        skill: 2
        variants:
          - {w: 25, b: 45, c: 30, k: 10}
          - {w: 20, b: 40, c: 35, k: 15}
          - {w: 30, b: 35, c: 20, k: 5}
        prompt: |
          The graph shows how students get to school. How many more take the bus than ride a bike?
        figures:
          - alt: The bars show @{w} who walk, @{b} by bus, @{c} by car and @{k} by bike, on a grid in steps of 5.
            plot: |
              categories "Walk" "Bus" "Car" "Bike"
              y 0..50 "Students" step=5
              bars @{w} @{b} @{c} @{k}
        number:
          answer: b - k
          slips:
            - value: (b - k) / 5
              why: That counts grid steps, and each one stands for 5 students.
            - value: b + k
              why: That is the two groups together, not the gap between them.
        verify: k + answer == b
        steps:
          - title: Work out what a grid step is worth
            text: |
              Two steps take the axis from 0 to 10, so each is 5 students.
          - title: Read the two bars
            text: |
              The bus bar reaches @{b}, and the bike bar reaches @{k}.
          - title: Find the gap
            text: |
              "How many more" asks for a difference: $@{b} - @{k} = @{b - k}$.
        takeaway: Turn grid steps into the axis's units before comparing bars.
      - id: fastest-growth
        title: The week of greatest growth
        skill: 2
        kind: chain
        variants:
          - {h: [2, 4, 12, 16, 18], key: w2}
          - {h: [2, 6, 8, 16, 20], key: w3}
          - {h: [0, 8, 12, 14, 18], key: w1}
        prompt: |
          The graph shows a seedling's height. Over which period did it **grow** the most?
        figures:
          - alt: At weeks 0 to 4, the heights are @{h[1]}, @{h[2]}, @{h[3]}, @{h[4]} and @{h[5]} cm.
            plot: |
              x 0..4 "Week" step=1
              y 0..20 "Height (cm)" step=2
              line 0,@{h[1]} 1,@{h[2]} 2,@{h[3]} 3,@{h[4]} 4,@{h[5]}
        choice:
          pick: key
          shuffle: false
          show: 'Week @{it - 1} to week @{it}'
          options:
            - id: w1
              value: '1'
              why: The seedling gained only @{h[2] - h[1]} cm at the start, and more later on.
            - id: w2
              value: '2'
              why: The line rises @{h[3] - h[2]} cm here, but a neighboring piece is steeper.
            - id: w3
              value: '3'
              why: By now the growth has slowed to @{h[4] - h[3]} cm a week.
            - id: w4
              value: '4'
              why: The seedling is tallest here, but it added just @{h[5] - h[4]} cm.
        verify: diff(h)[answer] == max(diff(h))
        steps:
          - title: Separate height from growth
            text: |
              A point shows how tall the seedling is. Growth is the rise from one point to the next.
          - title: Find each week's rise
            text: |
              Subtract each height from the following one.
              $$\begin{aligned} @{h[2]} - @{h[1]} &= @{h[2] - h[1]} \\ @{h[3]} - @{h[2]} &= @{h[3] - h[2]} \\ @{h[4]} - @{h[3]} &= @{h[4] - h[3]} \\ @{h[5]} - @{h[4]} &= @{h[5] - h[4]} \end{aligned}$$
          - title: Match the largest rise to the graph
            text: |
              The rise of 8 cm belongs to the steepest piece of the line.
        takeaway: On a line graph, the fastest change is where it is steepest, not where it is highest.
      - id: cut-off-axis
        title: A graph that starts above zero
        skill: 2
        kind: chain
        variants:
          - {a: 50, k: 3}
          - {a: 100, k: 4}
          - {a: 40, k: 5}
        let:
          b: a + 5 * (k - 1)
        prompt: |
          On this graph of a shop's sales, the last point is drawn @{k} times as high as the first. By what percent did sales really rise?
        figures:
          - alt: The vertical axis starts at @{a - 5}. Sales rise from @{a} bikes in month 1 to @{b} in month 3.
            plot: |
              x 0..4 "Month" step=1
              y @{a - 5}..@{a + 25} "Bikes sold" step=5
              line 1,@{a} 3,@{b}
              point 1,@{a}
              point 3,@{b}
        number:
          answer: 100 * (b - a) / a
          unit: '%'
          slips:
            - value: 100 * (k - 1)
              why: That compares the drawn heights, which leave out the first @{a - 5} bikes of each month.
        verify: near(a * (1 + answer / 100), a - 5 + 5 * k)
        steps:
          - title: Look at where the axis begins
            text: |
              It starts at @{a - 5}, so the drawn heights show only the tops of the real amounts.
          - title: Read the values from the scale
            text: |
              Sales went from @{a} to @{b}, a gain of $@{b} - @{a} = @{b - a}$ bikes.
          - title: Compare the gain with the true start
            text: |
              Divide by the first month's whole sales.
              $$\frac{@{b - a}}{@{a}} = @{100 * (b - a) / a}\%$$
        takeaway: An axis that starts above zero makes a change look larger than it is.
  - id: summing-up-data
    title: Summing Up Data
    cards:
      - title: The mean is a fair share
        text: |
          The **mean** is what each item would be if the total were shared equally. Add the values, and divide by how many there are, zeros included.
          $$\frac{3 + 4 + 11}{3} = 6$$
          It also works backward: the mean times the count gives the total, even when you do not know the separate values.
      - title: Middle, most common and spread
        text: |
          Sort the values first. The **median** is the middle one, or halfway between the middle two. The **mode** is the value that appears most often. The **range** is the greatest minus the least.

          For 1, 1, 5, 10, the median is 3, the mode is 1 and the range is 9. One extreme value can drag the mean a long way, but not the median.
    problems:
      - id: mean-rainfall
        title: Mean daily rainfall
        skill: 3
        variants:
          - {v: [12, 0, 5, 20, 3]}
          - {v: [9, 14, 0, 7, 30]}
          - {v: [0, 6, 2, 11, 1]}
        prompt: |
          The rainfall on five days, in millimeters, was @{v}. What was the mean daily rainfall?
        number:
          answer: sum(v) / 5
          unit: mm
          slips:
            - value: sum(v) / 4
              why: That leaves out the dry day. Zero is a measurement too.
            - value: median(v)
              why: That is the middle value, the median.
        verify: sum(v - answer) == 0
        steps:
          - title: Pool all the rain
            text: |
              The mean starts from the total.
              $$@{v[1]} + @{v[2]} + @{v[3]} + @{v[4]} + @{v[5]} = @{sum(v)}$$
          - title: Count the days that share it
            text: |
              The dry day adds nothing to the total, but it is still one of the 5 days.
          - title: Share it equally
            text: |
              Each day's share is $@{sum(v)} \div 5 = @{sum(v) / 5}$ mm.
        takeaway: A value of zero still counts when you divide for a mean.
      - id: median-of-six
        title: The median of an even list
        skill: 4
        variants:
          - {v: [14, 9, 21, 7, 12, 18]}
          - {v: [25, 31, 40, 22, 28, 34]}
          - {v: [8, 15, 3, 5, 19, 11]}
        let:
          s: sort(v + 0)
        prompt: |
          Six students' trips to school take @{v} minutes. What is the median time?
        number:
          answer: (s[3] + s[4]) / 2
          unit: min
          slips:
            - value: (v[3] + v[4]) / 2
              why: That takes the middle of the list as it was written, without sorting it.
        verify: answer == median(v)
        steps:
          - title: Sort the times
            text: |
              The middle means something only when they are in order: @{s}.
          - title: Find the middle pair
            text: |
              Six values have no single middle. The third and fourth are @{s[3]} and @{s[4]}.
          - title: Go halfway between them
            text: |
              That leaves three times on each side.
              $$\frac{@{s[3]} + @{s[4]}}{2} = @{(s[3] + s[4]) / 2}$$
        takeaway: With an even count, the median is halfway between the two middle values of the sorted list.
      - id: four-summaries
        title: Four summaries of one list
        skill: 4
        prompt: |
          A player scores 9, 2, 13, 4 and 2 points in five games. Match each summary to its value.
        match:
          - left: Mean
            right: '6'
            why: The 30 points are shared among 5 games.
          - left: Median
            right: '4'
            why: Two scores are below it and two are above.
          - left: Mode
            right: '2'
            why: It is the only score that appears twice.
          - left: Range
            right: '11'
            why: The scores stretch from 2 up to 13.
        steps:
          - title: Sort the scores
            text: |
              In order they are 2, 2, 4, 9, 13. The middle one is 4, and the repeated one is 2.
          - title: Measure from end to end
            text: |
              The range is $13 - 2 = 11$.
          - title: Share out the total
            text: |
              That gives the mean.
              $$\frac{2 + 2 + 4 + 9 + 13}{5} = 6$$
        takeaway: Mean, median and mode each describe a typical value, while the range describes the spread.
      - id: mistyped-maximum
        title: The effect of a typing error
        skill: 4
        kind: chain
        prompt: |
          Five ages are 10, 11, 11, 13 and 15. By mistake, the 15 is typed as 51. Which summaries does the mistake change?
        choice:
          right: The mean and the range
          wrong:
            - text: The mean and the median
              why: The middle age is still 11, however large the last one is.
            - text: The median and the range
              why: The sorted order is unchanged, so the median stays, but the total grows.
            - text: The range and the mode
              why: The age 11 still appears most often.
        steps:
          - title: Check the summaries that depend on position or repeats
            text: |
              The list becomes 10, 11, 11, 13, 51. Its middle value and its most common value are both still 11.
          - title: Check the one that uses the total
            text: |
              The mean goes from $60 \div 5 = 12$ to $96 \div 5 = 19.2$.
          - title: Check the one that uses the ends
            text: |
              The range goes from $15 - 10 = 5$ to $51 - 10 = 41$.
        takeaway: Making the largest value larger changes the mean and range but leaves the middle alone.
      - id: raise-the-mean
        title: The score that lifts a mean
        skill: 3
        kind: chain
        variants:
          - {n: 4, a: 78, b: 81}
          - {n: 3, a: 70, b: 75}
          - {n: 5, a: 84, b: 86}
        prompt: |
          Tess has a mean of @{a} on @{n} tests. What must she score on the next test to raise her mean to @{b}?
        number:
          answer: (n + 1) * b - n * a
          slips:
            - value: 2 * b - a
              why: That gives the new test as much weight as all @{n} earlier ones together.
        verify: answer - b == n * (b - a)
        steps:
          - title: Turn her present mean into a total
            text: |
              The separate scores do not matter. So far she has $@{n} \times @{a} = @{n * a}$ points.
          - title: Find the total that the goal needs
            text: |
              There will then be @{n + 1} tests, so she needs $@{n + 1} \times @{b} = @{(n + 1) * b}$ points.
          - title: Let the next test fill the gap
            text: |
              All the missing points must come from it.
              $$@{(n + 1) * b} - @{n * a} = @{(n + 1) * b - n * a}$$
        takeaway: To change a mean, work with the totals before and after.
  - id: chance
    title: Chance
    cards:
      - title: Count equally likely outcomes
        text: |
          A **probability** runs from 0, for impossible, to 1, for certain. When all outcomes are equally likely, divide the number that count as a success by the number of outcomes in all.

          On a fair six-sided die, just one face shows a 4, so the probability of rolling it is $\tfrac16$. The other five faces give $\tfrac56$ for not rolling it.
      - title: Predicting many trials
        text: |
          Over many tries, an outcome turns up in about its share of them. Multiply the probability by the number of trials: 80 tosses of a fair coin should give about $\tfrac12 \times 80 = 40$ heads.

          When the outcomes are not equally likely, estimate the probability from the share of past trials in which it happened.
    problems:
      - id: above-a-number
        title: A spin above a given number
        skill: 5
        variants:
          - {n: 10, k: 7}
          - {n: 8, k: 5}
          - {n: 12, k: 8}
        prompt: |
          A spinner has @{n} equal sections, numbered 1 to @{n}. What is the probability of a number **greater than** @{k}?
        choice:
          show: '$@{frac(it)}$'
          right: {value: (n - k) / n}
          wrong:
            - value: (n - k + 1) / n
              why: That counts @{k} itself, which is not greater than @{k}.
            - value: (n - k) / k
              why: That compares the winning sections with the losing ones, not with all @{n}.
            - value: k / n
              why: That is the probability of @{k} or less.
        verify: near(answer * n, countOf(f(x) = x > k, 1, n))
        steps:
          - title: List the outcomes that count
            text: |
              They run from @{k + 1} to @{n}, which is @{n - k} sections.
          - title: Compare them with all the outcomes
            text: |
              The sections are equal, so each has the same chance, 1 in @{n}.
              $$@{n - k} \times \frac{1}{@{n}} = @{frac(n - k, n)}$$
          - title: Check with the outcomes that fail
            text: |
              The other @{k} sections lose, and the two chances must make a certainty.
              $$@{frac(n - k, n)} + @{frac(k, n)} = 1$$
        takeaway: List the successful outcomes carefully, and divide by all the outcomes.
      - id: least-to-most-likely
        title: Ranking events on a die
        skill: 5
        prompt: |
          A fair six-sided die is rolled once. Order these events from least likely to most likely.
        order:
          - text: A multiple of 5
            why: Only the 5 succeeds.
          - text: A multiple of 3
            why: Two faces succeed, the 3 and the 6.
          - text: An odd number
            why: Three faces succeed, the 1, 3 and 5.
          - text: A factor of 6
            why: Four faces succeed, the 1, 2, 3 and 6.
        steps:
          - title: Decide what to compare
            text: |
              Every face is equally likely, so the event with more faces is the more likely one.
          - title: List the faces for each event
            text: |
              A factor of 6 divides it exactly, so 1 and 6 both count.

              | Event | Faces |
              |---|---|
              | Multiple of 5 | 5 |
              | Multiple of 3 | 3, 6 |
              | Odd | 1, 3, 5 |
              | Factor of 6 | 1, 2, 3, 6 |
          - title: Rank the probabilities
            text: |
              In the table's order,
              $$\frac16 < \frac26 < \frac36 < \frac46$$
        takeaway: With equally likely outcomes, the event that contains more of them is more likely.
      - id: expected-high-rolls
        title: Predicting rolls of a die
        skill: 6
        variants:
          - {N: 150, k: 4}
          - {N: 240, k: 3}
          - {N: 90, k: 2}
        prompt: |
          A fair six-sided die is rolled @{N} times. What is the best prediction for the number of rolls that show **at least** @{k}?
        number:
          answer: N / 6 * (7 - k)
          slips:
            - value: N / 6 * (6 - k)
              why: That leaves out @{k} itself, which "at least" includes.
            - value: N / 6
              why: That predicts how often one single face comes up.
        verify: near(1 - answer / N, countOf(f(x) = x < k, 1, 6) / 6)
        steps:
          - title: Count the faces that qualify
            text: |
              "At least @{k}" means @{k} or more, so @{7 - k} faces do.
          - title: Predict how often each face appears
            text: |
              The rolls should be shared about evenly: $@{N} \div 6 = @{N / 6}$ for each.
          - title: Add up the qualifying faces
            text: |
              The real count will probably be near this, but not exactly on it.
              $$@{7 - k} \times @{N / 6} = @{N / 6 * (7 - k)}$$
        takeaway: An expected count is the probability times the number of trials.
      - id: dropped-cups
        title: Predicting from an experiment
        skill: 6
        kind: chain
        variants:
          - {u: 6, s: 34, N: 300}
          - {u: 9, s: 41, N: 400}
          - {u: 5, s: 20, N: 160}
        prompt: |
          When a paper cup was tossed, it landed on an end @{u} times and on its side @{s} times. Predict how many of the next @{N} tosses will land on an end.
        number:
          answer: N * u / (u + s)
          slips:
            - value: N / 2
              why: There are two outcomes, but the experiment shows that they are not equally likely.
            - value: N * u / s
              why: That divides by the side landings alone, and not by all the tosses.
        verify: near(answer / (N - answer), u / s)
        steps:
          - title: Count all the trials so far
            text: |
              The cup was tossed $@{u} + @{s} = @{u + s}$ times.
          - title: Estimate the probability
            text: |
              Unlike the sides of a coin, the ways that a cup can land are not alike, so the results are our best guide.
              $$\frac{@{u}}{@{u + s}} = @{u / (u + s)}$$
          - title: Apply it to the new tosses
            text: |
              Expect about the same share: $@{u / (u + s)} \times @{N} = @{N * u / (u + s)}$.
        takeaway: When outcomes are not equally likely, use past results to estimate their chances.
      - id: unequal-spinner
        title: A spinner with unequal sections
        skill: 6
        kind: chain
        variants:
          - {a: 180, b: 120, N: 240}
          - {a: 135, b: 135, N: 180}
          - {a: 90, b: 120, N: 120}
        let:
          c: 360 - a - b
        prompt: |
          This spinner is spun @{N} times. A full turn is 360°. What is the best prediction for the number of wins?
        figures:
          - alt: A spinner has three sections. Two have angles of @{a} and @{b} degrees, and the third is marked Win.
            diagram: |
              sector 0,0 3 0..@{a} "@{a}°" blue fill
              sector 0,0 3 @{a}..@{a + b} "@{b}°" purple fill
              sector 0,0 3 @{a + b}..360 "Win" orange fill
              height 160
        number:
          answer: N * c / 360
          slips:
            - value: N / 3
              why: That gives each section the same chance, but they differ in size.
        verify: near(answer + N * a / 360 + N * b / 360, N)
        steps:
          - title: Find the angle of the winning section
            text: |
              It takes whatever the other two leave: $360 - @{a} - @{b} = @{c}$ degrees.
          - title: Turn the angle into a probability
            text: |
              Every direction is equally likely, so use its share of the turn.
              $$\frac{@{c}}{360} = @{frac(c, 360)}$$
          - title: Take that share of the spins
            text: |
              This is the number of wins to expect.
              $$@{frac(c, 360)} \times @{N} = @{N * c / 360}$$
        takeaway: A spinner section's probability is its share of the full turn.
