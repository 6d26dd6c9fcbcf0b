skills:
  - Read totals and differences from tables and stacked bars
  - Find percent changes from a line graph
  - Turn the sectors of a circle graph into amounts, ratios and angles
  - Estimate a center or a trend from a histogram or scatterplot
  - Combine two displays that use different bases
  - Decide what a display does and does not prove
lessons:
  - id: tables-bars-lines
    title: Tables, Bars and Lines
    cards:
      - title: Read the frame, then the data
        text: |
          Before calculating, read the axis titles and units. Note whether the numbers are counts, thousands or percents.

          In a **stacked** bar, the top gives the total. Only the bottom segment can be read straight from the axis, and any other is its top minus its bottom. Here Tuesday's total is 50 cups, and tea accounts for $50 - 20 = 30$ of them. In a table, a missing entry can be found in the same way from its row or column total.
        figures:
          - alt: Stacked bars. Monday has 30 cups of coffee and 10 of tea. Tuesday has 20 of coffee and 30 of tea.
            plot: |
              categories "Mon" "Tue"
              y 0..60 "Cups sold" step=10
              axes stacked height=130
              bars 30 20 "Coffee"
              bars 10 30 "Tea"
      - title: Steepness is not percent change
        text: |
          The steepness of a line graph shows the **amount** of a change. The **percent** change divides that amount by the starting value.

          A rise from 10 to 20 is 100%, while a steeper rise from 60 to 90 is only 50%. To find the greatest percent change, look for a large step from a low start. For a percent of a total, add the parts first and only then divide.
      - title: Graphs of changes
        text: |
          Some graphs plot the percent change from the year before, instead of the amount. On such a graph, any point above zero is a year of **growth**, even if the line is falling.

          Points at 50% and then 10% mean that the amount was multiplied by 1.5 and then by 1.1. Since $1.5 \times 1.1 = 1.65$, it rose 65% over the two years. The percents have different bases and cannot be added.
    problems:
      - id: rank-the-top-segments
        title: Ranking the upper segments
        skill: 1
        prompt: |
          The graph shows a retailer's store and online sales in four regions. Put the regions in order of **online** sales, from least to greatest.
        figures:
          - alt: Stacked bars with store sales below and online sales above. North's store segment ends at 60 and its bar at 80. South's end at 20 and 60, East's at 60 and 70, and West's at 20 and 50.
            plot: |
              categories "North" "South" "East" "West"
              y 0..90 "Sales ($ millions)" step=10
              axes stacked
              bars 60 20 60 20 "Store"
              bars 20 40 10 30 "Online"
        order:
          - text: East
            why: Its bar is tall, but the online segment runs only from 60 to 70.
          - text: North
            why: Its online segment, from 60 to 80, is twice as long as East's.
          - text: West
            why: It has the shortest bar, but its online segment of 30 exceeds North's 20.
          - text: South
            why: Its online segment, from 20 to 60, is the longest.
        steps:
          - title: Find where each online segment starts and ends
            text: |
              Online sales sit on top of store sales, so the top of a bar shows the total and not the online amount.
          - title: Subtract bottom from top
            text: |
              In millions of dollars:

              | Region | Top | Bottom | Online |
              |---|---|---|---|
              | North | 80 | 60 | 20 |
              | South | 60 | 20 | 40 |
              | East | 70 | 60 | 10 |
              | West | 50 | 20 | 30 |
          - title: Order the differences
            text: |
              From least to greatest, the regions are East, North, West and South.
        takeaway: An upper segment of a stacked bar is measured by its length, not by how high it reaches.
      - id: table-with-blanks
        title: A table with missing entries
        skill: 1
        variants:
          - {a: 140, T1: 220, d: 95, T2: 260, T3: 170, F: 410}
          - {a: 85, T1: 150, d: 70, T2: 190, T3: 210, F: 330}
          - {a: 210, T1: 300, d: 45, T2: 160, T3: 240, F: 455}
        let:
          c: T2 - d
          x: F - a - c
        prompt: |
          The table shows enrollment in a university's three professional schools, with some entries left blank. Every student attends either by day or by night. How many Nursing students attend by night?

          | School | Day | Night | Total |
          |---|---|---|---|
          | Law | @{a} | | @{T1} |
          | Business | | @{d} | @{T2} |
          | Nursing | | | @{T3} |
          | Total | @{F} | | @{T1 + T2 + T3} |
        number:
          answer: T3 - x
          slips:
            - value: x
              why: That is the number of Nursing students who attend by day.
            - value: T1 + T2 + T3 - F - d
              why: That treats the blank in the Law row as zero. Law has @{T1 - a} night students.
        verify: (T1 - a) + d + answer + F == T1 + T2 + T3
        steps:
          - title: Start with a row that has only one blank
            text: |
              The Business row gives $@{T2} - @{d} = @{c}$ day students.
          - title: Complete the Day column
            text: |
              Nursing is now its only blank.
              $$@{F} - @{a} - @{c} = @{x}$$
          - title: Finish the Nursing row
            text: |
              The rest of the school attends by night: $@{T3} - @{x} = @{T3 - x}$.
        takeaway: Fill a table by moving between rows and columns that have exactly one unknown.
      - id: greatest-percent-rise
        title: The year of fastest growth
        skill: 2
        variants:
          - {v: [20, 30, 50, 40, 65, 95], key: y2}
          - {v: [40, 20, 30, 50, 80, 90], key: y3}
          - {v: [20, 35, 50, 40, 60, 90], key: y1}
        let:
          c: map(1:5, f(k) = round(100 * (v[k + 1] - v[k]) / v[k]))
        prompt: |
          The graph shows a museum's yearly visitors. In which year was the percent increase from the previous year greatest?
        figures:
          - alt: A line graph of visitors in thousands. For the years 2018 to 2023 the values are @{v}.
            plot: |
              categories "2018" "2019" "2020" "2021" "2022" "2023"
              y 0..110 "Visitors (thousands)" step=20
              line 1,@{v[1]} 2,@{v[2]} 3,@{v[3]} 4,@{v[4]} 5,@{v[5]} 6,@{v[6]}
              point 1,@{v[1]} "@{v[1]}"
              point 2,@{v[2]} "@{v[2]}"
              point 3,@{v[3]} "@{v[3]}"
              point 4,@{v[4]} "@{v[4]}"
              point 5,@{v[5]} "@{v[5]}"
              point 6,@{v[6]} "@{v[6]}"
        choice:
          pick: key
          shuffle: false
          options:
            - id: y1
              text: '2019'
              why: Low values alone do not make the greatest percent increase. From @{v[1]} to @{v[2]} is a change of $@{c[1]}\%$.
            - id: y2
              text: '2020'
              why: The rise of @{v[3] - v[2]} must be divided by the previous year's @{v[2]}, which gives only about @{c[2]}%.
            - id: y3
              text: '2021'
              why: Visitors fell in 2021. The rise that starts at this point belongs to 2022.
            - id: y4
              text: '2022'
              why: The line is steep there, but the rise of @{v[5] - v[4]} starts from @{v[4]} and is about @{c[4]}%.
            - id: y5
              text: '2023'
              why: That year has the most visitors, but its rise starts from @{v[5]} and is about @{c[5]}%.
        verify: 'r = map(1:5, f(k) = log(v[k + 1]) - log(v[k])); best = filter(1:5, g(k) = r[k] == max(r)); answer == ["y1", "y2", "y3", "y4", "y5"][best[1]]'
        steps:
          - title: Decide what each change is measured against
            text: |
              A percent increase divides by the previous year's value. So the steepest segment need not be the answer.
          - title: Divide each change by its start
            text: |
              In thousands, and to the nearest percent:

              | Year | Change | Start | Percent |
              |---|---|---|---|
              | 2019 | $@{v[2] - v[1]}$ | @{v[1]} | $@{c[1]}$ |
              | 2020 | $@{v[3] - v[2]}$ | @{v[2]} | $@{c[2]}$ |
              | 2021 | $@{v[4] - v[3]}$ | @{v[3]} | $@{c[3]}$ |
              | 2022 | $@{v[5] - v[4]}$ | @{v[4]} | $@{c[4]}$ |
              | 2023 | $@{v[6] - v[5]}$ | @{v[5]} | $@{c[5]}$ |
          - title: Pick the greatest ratio
            text: |
              The greatest is @{max(c)}%, in @{key == "y1" ? "2019" : key == "y2" ? "2020" : "2021"}. A later year adds more visitors, but from a higher start.
        takeaway: The greatest percent increase is the largest change relative to its start, not the steepest segment.
      - id: change-in-a-share
        title: A segment's share in two years
        skill: 1
        kind: chain
        variants:
          - {g: [30, 20], w: [10, 40], s: [10, 20]}
          - {g: [40, 20], w: [20, 60], s: [20, 20]}
          - {g: [20, 30], w: [10, 40], s: [10, 30]}
        let:
          T: g + w + s
          p1: 100 * w[1] / T[1]
          p2: 100 * w[2] / T[2]
        prompt: |
          The graph shows all the electricity that a utility generated in two years, by source. By how many percentage points did wind's share of the total increase from 2014 to 2024?
        figures:
          - alt: Stacked bars of gas, then wind, then solar. In 2014 the segments end at @{g[1]}, @{g[1] + w[1]} and @{T[1]}. In 2024 they end at @{g[2]}, @{g[2] + w[2]} and @{T[2]}.
            plot: |
              categories "2014" "2024"
              y 0..100 "Gigawatt-hours" step=10
              axes stacked height=200
              bars @{g[1]} @{g[2]} "Gas"
              bars @{w[1]} @{w[2]} "Wind"
              bars @{s[1]} @{s[2]} "Solar"
        choice:
          show: '@{round(it, 1)}'
          right: {value: p2 - p1}
          wrong:
            - value: 100 * (w[2] - w[1]) / w[1]
              why: That is the percent increase in the amount of wind power, not the change in its share.
            - value: 100 * (w[2] - w[1]) / T[2]
              why: That divides both years' wind by the 2024 total. Each share needs its own year's total.
            - value: p2
              why: That is wind's share in 2024, before the 2014 share is subtracted.
            - value: 100 * (p2 - p1) / p1
              why: That is the percent by which the share grew. Percentage points are the plain difference of two percents.
        verify: near((w[1] / (g[1] + w[1] + s[1]) + answer / 100) * (g[2] + w[2] + s[2]), w[2])
        steps:
          - title: Measure the wind segment of each bar
            text: |
              Wind is the middle segment, so subtract its bottom from its top. That gives $@{g[1] + w[1]} - @{g[1]} = @{w[1]}$ in 2014 and $@{g[2] + w[2]} - @{g[2]} = @{w[2]}$ in 2024.
          - title: Divide each by its own year's total
            text: |
              The totals are the tops of the bars.
              $$\frac{@{w[1]}}{@{T[1]}} = @{p1}\%, \quad \frac{@{w[2]}}{@{T[2]}} = @{p2}\%$$
          - title: Subtract the shares
            text: |
              The share rose by $@{p2} - @{p1} = @{p2 - p1}$ percentage points.
        takeaway: A share changes with both the part and the total, so compute it separately for each bar.
      - id: graph-of-growth-rates
        title: Revenue from a graph of its changes
        skill: 2
        kind: chain
        variants:
          - {r: [10, 30, -10, -20], key: b}
          - {r: [-10, 25, 0, -20], key: equal}
          - {r: [30, 20, 10, -20], key: a}
        let:
          m: 1 + r / 100
          P: m[2] * m[3] * m[4]
        prompt: |
          For each year, the graph shows the percent change in a company's revenue from the year before. Compare the quantities.

          **Quantity A:** The revenue in 2024

          **Quantity B:** The revenue in 2021
        figures:
          - alt: A line graph of percent change from the previous year. For 2021, 2022, 2023 and 2024 the values are @{r}.
            plot: |
              categories "2021" "2022" "2023" "2024"
              y -30..40 "Change from prior year (%)" step=10
              line 1,@{r[1]} 2,@{r[2]} 3,@{r[3]} 4,@{r[4]}
              point 1,@{r[1]} "@{r[1]}%"
              point 2,@{r[2]} "@{r[2]}%"
              point 3,@{r[3]} "@{r[3]}%"
              point 4,@{r[4]} "@{r[4]}%"
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That adds percents that have different bases. Multiplying the three changes after 2021 gives a factor of @{P}.
            - id: b
              text: Quantity B is greater
              why: That reads the heights as revenues. The point for 2024 is lower, but it shows only that year's change.
            - id: equal
              text: The two quantities are equal
              why: The rises and falls do not cancel, since each acts on a different base. Together they multiply revenue by @{P}.
            - id: unknown
              text: The relationship cannot be determined
              why: No revenue is given in dollars, but the changes fix the ratio of one year's revenue to another's.
        verify: 'R(n) = iterate(f(x, k) = x + x * r[k] / 100, 500, n); answer == ["b", "equal", "a"][sign(round(R(4) - R(1), 8)) + 2]'
        steps:
          - title: Pick out the changes between the two years
            text: |
              The point for 2021 compares 2021 with 2020, so it plays no part. Only the points for 2022, 2023 and 2024 matter.
          - title: Chain them as multipliers
            text: |
              Each change acts on the year before it.
              $$@{m[2]} \times @{m[3]} \times @{m[4]} = @{P}$$
          - title: Compare the result with 1
            text: |
              Revenue in 2024 is @{100 * P}% of revenue in 2021, so @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: On a graph of percent changes, multiply the factors that come after the starting year.
      - id: profit-between-two-lines
        title: The gap between two lines
        skill: 2
        kind: chain
        variants:
          - {R: [50, 60, 80, 90], C: [30, 50, 40, 40], n1: 40, n2: 80}
          - {R: [60, 50, 70, 100], C: [20, 30, 30, 40], n1: 100, n2: 125}
          - {R: [40, 70, 60, 90], C: [20, 30, 40, 30], n1: 50, n2: 100}
        let:
          p1: R[1] - C[1]
          p2: R[4] - C[4]
          k: (p2 / n2) / (p1 / n1)
        prompt: |
          The graph shows a chain's yearly revenue and costs. Profit is revenue minus costs. The chain had @{n1} stores in 2021 and @{n2} stores in 2024. By what percent did its average profit per store increase from 2021 to 2024?
        figures:
          - alt: Two lines for 2021 to 2024, in millions of dollars. Revenue is @{R}. Costs are @{C}.
            plot: |
              categories "2021" "2022" "2023" "2024"
              y 0..100 "$ millions" step=10
              axes height=200 legend
              line 1,@{R[1]} 2,@{R[2]} 3,@{R[3]} 4,@{R[4]} "Revenue"
              line 1,@{C[1]} 2,@{C[2]} 3,@{C[3]} 4,@{C[4]} "Costs" dashed
              scatter 1,@{R[1]} 2,@{R[2]} 3,@{R[3]} 4,@{R[4]} "Revenue"
              scatter 1,@{C[1]} 2,@{C[2]} 3,@{C[3]} 4,@{C[4]} "Costs"
        choice:
          show: '@{round(it, 1)}%'
          right: {value: 100 * (k - 1)}
          wrong:
            - value: 100 * (p2 / p1 - 1)
              why: That is the increase in total profit, which is shared among more stores in 2024.
            - value: 100 * (p2 / p1 - n2 / n1)
              why: That subtracts the percent growth in stores from the percent growth in profit. The growth factors must be divided.
            - value: 100 * (1 - 1 / k)
              why: That divides the increase by the 2024 value. The base is the 2021 value.
            - value: 100 * (R[4] / R[1] - 1)
              why: That is the increase in total revenue, which ignores both the costs and the number of stores.
        verify: near((R[1] - C[1]) / n1 * (1 + answer / 100) * n2 + C[4], R[4])
        steps:
          - title: Read the gap between the lines in both years
            text: |
              In millions of dollars, profit is $@{R[1]} - @{C[1]} = @{p1}$ in 2021 and $@{R[4]} - @{C[4]} = @{p2}$ in 2024.
          - title: Share each profit among that year's stores
            text: |
              In millions of dollars per store,
              $$\frac{@{p1}}{@{n1}} = @{p1 / n1}, \quad \frac{@{p2}}{@{n2}} = @{p2 / n2}$$
          - title: Compare the change with the earlier value
            text: |
              The 2021 figure is the base.
              $$\frac{@{p2 / n2} - @{p1 / n1}}{@{p1 / n1}} = @{100 * (k - 1)}\%$$
        takeaway: Build the quantity that is asked about for each year, and only then take the percent change.
  - id: circles-histograms-scatter
    title: Circle Graphs, Histograms and Scatterplots
    cards:
      - title: A circle graph shows shares
        text: |
          The whole circle is 100% and 360°, so each percent takes 3.6°. A 15% sector has a central angle of 54°.

          One known amount unlocks the rest. If that 15% sector stands for 45 people, then 1% is 3 people and the whole is 300. If one sector's amount later changes, the total changes too, and so does every share. Go back to amounts before working out the new percents.
      - title: A histogram hides the exact values
        text: |
          Each bar counts the values in an interval. Add the heights from the left to find the interval that holds the median. Here there are 9 values, and the fifth is in the interval from 10 to 20.

          The mean cannot be found exactly, but it can be bounded. Putting every value at the left end of its interval gives the least possible total, $2(0) + 4(10) + 3(20) = 100$.
        figures:
          - alt: A histogram with 2 values from 0 to 10, 4 values from 10 to 20, and 3 values from 20 to 30.
            plot: |
              x 0..30 "Value" step=10
              y 0..5 "Count" step=1
              axes height=110
              histogram 0..30 2 4 3 values
      - title: Points and trend lines
        text: |
          Each point of a scatterplot is one case with two measurements. A **trend line** gives the predicted $y$ for each $x$, and its slope is the predicted change in $y$ for one unit of $x$.

          Find the slope from two points **on the line**, reading both axes in their own units. A line through $(10, 40)$ and $(30, 100)$ has a slope of $60/20 = 3$. It predicts 70 at $x = 20$, so a data point at $(20, 77)$ is 10% above its prediction.
    problems:
      - id: amount-from-an-angle
        title: A sector with no label
        skill: 3
        variants:
          - {a: 130, b: 95, c: 60, T: 4800}
          - {a: 144, b: 72, c: 90, T: 3500}
          - {a: 120, b: 105, c: 72, T: 6000}
        let:
          d: 360 - a - b - c
        prompt: |
          The circle graph shows how a family divides a monthly budget of @{money(T, 0)}. Three of the central angles are given. How much goes to savings each month?
        figures:
          - alt: A circle graph with four sectors. Housing is @{a} degrees, food @{b} degrees and other @{c} degrees. The savings sector has no angle marked.
            diagram: |
              sector 0,0 3 0..@{a} "Housing @{a}°" out blue fill
              sector 0,0 3 @{a}..@{a + b} "Food @{b}°" out orange fill
              sector 0,0 3 @{a + b}..@{a + b + c} "Other @{c}°" out purple fill
              sector 0,0 3 @{a + b + c}..360 "Savings" out green fill
              height 180
        number:
          answer: T * d / 360
          unit: $
          slips:
            - value: T * d / 100
              why: That treats @{d}° as @{d}%. The whole circle is 360°, not 100°.
            - value: T - T * d / 360
              why: That is the amount in the other three sectors together.
        verify: near(answer + sum(T * [a, b, c] / 360), T)
        steps:
          - title: Find the missing angle
            text: |
              The four sectors fill the circle.
              $$360 - @{a} - @{b} - @{c} = @{d}$$
          - title: Turn the angle into a share
            text: |
              Savings take $\frac{@{d}}{360} = @{frac(d, 360)}$ of the circle, and so of the budget.
          - title: Apply the share to the budget
            text: |
              The whole circle stands for @{money(T, 0)}.
              $$@{frac(d, 360)} \times @{money(T, 0)} = @{money(T * d / 360, 0)}$$
        takeaway: A sector's share of the total is its angle divided by 360.
      - id: interval-of-the-median
        title: Where the median falls
        skill: 4
        variants:
          - {f: [16, 12, 8, 6, 3], key: i2}
          - {f: [4, 6, 9, 12, 18], key: i4}
          - {f: [6, 17, 7, 12, 9], key: i3}
        let:
          N: sum(f)
          cum: cumsum(f)
          mid: (N + 1) / 2
          j: count(filter(cum, g(x) = x < mid)) + 1
        prompt: |
          The histogram shows the commuting times of a firm's employees. No time is an exact multiple of 10 minutes. Which interval contains the median time?
        figures:
          - alt: A histogram with five 10-minute intervals from 0 to 50 minutes. The bar heights are @{f}.
            plot: |
              x 0..50 "Minutes" step=10
              y 0..20 "Employees" step=5
              histogram 0..50 @{f[1]} @{f[2]} @{f[3]} @{f[4]} @{f[5]} values
        choice:
          pick: key
          shuffle: false
          options:
            - id: i1
              text: 0 to 10 minutes
              why: The height of one bar does not locate the median. This bar holds only the first @{cum[1]} of @{N} times.
            - id: i2
              text: 10 to 20 minutes
              why: That stops too soon. The running total is only @{cum[2]} here, short of position @{mid}.
            - id: i3
              text: 20 to 30 minutes
              why: That is the middle of the axis, not the middle of the employees.
            - id: i4
              text: 30 to 40 minutes
              why: That counts too far. Already @{cum[3]} of the @{N} times are under 30 minutes.
            - id: i5
              text: 40 to 50 minutes
              why: This bar holds only the longest @{f[5]} times, fewer than half, however tall it looks.
        verify: 'm = median(concat(map(1:f[1], "1"), map(1:f[2], "2"), map(1:f[3], "3"), map(1:f[4], "4"), map(1:f[5], "5"))); answer == ["i1", "i2", "i3", "i4", "i5"][m]'
        steps:
          - title: Find the median's position
            text: |
              The bars add to @{N} employees, so the median is the @{ordinal(mid)} time in order.
          - title: Accumulate the bars from the left
            text: |
              The running totals at 10, 20, 30, 40 and 50 minutes are @{cum}.
          - title: Stop at the bar that reaches that position
            text: |
              Positions @{cum[j - 1] + 1} to @{cum[j]} lie between @{10 * (j - 1)} and @{10 * j} minutes, and they include the @{ordinal(mid)}.
        takeaway: The median of a histogram is where the running total passes half, which need not be the tallest or the middle bar.
      - id: extend-the-trend
        title: A prediction from a trend line
        skill: 4
        kind: chain
        variants:
          - {u: 24, v: 12, X: 110}
          - {u: 28, v: 12, X: 95}
          - {u: 20, v: 12, X: 95}
        let:
          m: (v - u) / 60
          Y: map([10, 25, 35, 45, 55, 65, 75, 88], f(x) = u + m * (x - 20)) + [1.5, -2, 1.8, -1.4, 2, -1.8, 1.6, -1.5]
          y: round(Y, 1)
          P: 1000 * (v + m * (X - 80))
        prompt: |
          The scatterplot shows the mileages and prices of eight used cars, with a trend line. If the line is extended, what price does it predict for a car with @{commas(1000 * X)} miles?
        figures:
          - alt: Eight points scattered about a falling line. The line passes through a price of @{u} thousand dollars at 20 thousand miles and @{v} thousand dollars at 80 thousand miles.
            plot: |
              x 0..90 "Miles (thousands)" step=10
              y 0..36 "Price ($ thousands)" step=4
              axes height=200
              scatter 10,@{y[1]} 25,@{y[2]} 35,@{y[3]} 45,@{y[4]} 55,@{y[5]} 65,@{y[6]} 75,@{y[7]} 88,@{y[8]}
              line 20,@{u} 80,@{v} extend orange
        choice:
          show: '@{money(it, 0)}'
          right: {value: P}
          wrong:
            - value: 1000 * v
              why: That is the prediction at 80,000 miles. The line keeps falling beyond that.
            - value: 1000 * (v - m * (X - 80))
              why: That adds the change, but price falls as mileage rises.
            - value: 1000 * (u + m * X)
              why: That starts from @{money(1000 * u, 0)} at zero miles. The line has that height at 20,000 miles.
            - value: -1000 * m * X
              why: That is the total value lost since zero miles, not the price that remains.
        verify: near((answer / 1000 - u) / (X - 20), (v - u) / (80 - 20))
        steps:
          - title: Read two points on the line itself
            text: |
              The line crosses grid corners at $(20, @{u})$ and $(80, @{v})$, with both coordinates in thousands.
          - title: Find the rate of change
            text: |
              The slope is in thousands of dollars for each thousand miles.
              $$\frac{@{v} - @{u}}{80 - 20} = @{frac(v - u, 60)}$$
          - title: Continue from the nearer point
            text: |
              The car has @{X - 80} thousand miles more than 80 thousand.
              $$@{v} - @{frac(u - v, 60)} \times @{X - 80} = @{P / 1000}$$
              The predicted price is @{money(P, 0)}.
        takeaway: Take a trend line's slope from points on the line, then move from a known point at that rate.
      - id: sector-after-growth
        title: Redrawing a circle graph
        skill: 3
        kind: chain
        variants:
          - {a: 40, b: 25, c: 20, up: 50, dn: 40}
          - {a: 30, b: 35, c: 20, up: 40, dn: 20}
          - {a: 25, b: 40, c: 15, up: 80, dn: 30}
        let:
          A: a * (1 + up / 100)
          B: b * (1 - dn / 100)
          T: A + B + 100 - a - b
        prompt: |
          The circle graph shows a company's spending this year. Next year, research spending will rise by @{up}%, travel spending will fall by @{dn}%, and the other amounts will not change. To the nearest degree, what will be the central angle of the research sector in next year's graph?
        figures:
          - alt: A circle graph. Research is @{a}%, travel @{b}%, rent @{c}% and other spending @{100 - a - b - c}%.
            diagram: |
              sector 0,0 3 0..@{3.6 * a} "Research @{a}%" out blue fill
              sector 0,0 3 @{3.6 * a}..@{3.6 * (a + b)} "Travel @{b}%" out orange fill
              sector 0,0 3 @{3.6 * (a + b)}..@{3.6 * (a + b + c)} "Rent @{c}%" out purple fill
              sector 0,0 3 @{3.6 * (a + b + c)}..360 "Other @{100 - a - b - c}%" out green fill
              height 180
        choice:
          show: '@{round(it)}°'
          right: {value: 360 * A / T}
          wrong:
            - value: 3.6 * A
              why: That keeps the old total. The two changes do not cancel, so the whole grows too.
            - value: 360 * A / (100 + A - a)
              why: That adds the extra research to the total but does not take out the travel cut.
            - value: 360 * A / (100 + B - b)
              why: That takes the travel cut out of the total but does not add the extra research.
            - value: 100 * A / T
              why: That is the new share as a percent. Each percent takes 3.6°.
        verify: 'next = [a * (100 + up), b * (100 - dn), 100 * c, 100 * (100 - a - b - c)]; near(answer / (360 - answer), next[1] / sum(next[2:4]))'
        steps:
          - title: Turn the shares into amounts and change them
            text: |
              Let this year's total be 100. Research becomes $@{a} \times @{1 + up / 100} = @{A}$, and travel becomes $@{b} \times @{1 - dn / 100} = @{B}$.
          - title: Find the new total
            text: |
              Rent and other spending still add to @{100 - a - b}.
              $$@{A} + @{B} + @{100 - a - b} = @{T}$$
          - title: Take research's share of the full circle
            text: |
              The 360° now stand for @{T}.
              $$\frac{@{A}}{@{T}} \times 360^\circ @{near(360 * A / T, round(360 * A / T)) ? "=" : "\approx"} @{round(360 * A / T)}^\circ$$
        takeaway: When the amounts in a circle graph change, find the new total before finding any new share.
      - id: mean-from-a-histogram
        title: What a histogram says about the mean
        skill: 4
        kind: chain
        variants:
          - {f: [2, 4, 8, 6], B: 18, key: a}
          - {f: [5, 8, 4, 3], B: 15, key: unknown}
          - {f: [9, 6, 3, 2], B: 20, key: b}
        let:
          S: 10 * f[2] + 20 * f[3] + 30 * f[4]
          lo: S / 20
        prompt: |
          The histogram shows the waiting times of 20 patients. Each interval includes its left endpoint but not its right endpoint. Compare the quantities.

          **Quantity A:** The mean of the 20 waiting times

          **Quantity B:** @{B} minutes
        figures:
          - alt: A histogram with four 10-minute intervals from 0 to 40 minutes. The bar heights are @{f}.
            plot: |
              x 0..40 "Wait (minutes)" step=10
              y 0..10 "Patients" step=2
              histogram 0..40 @{f[1]} @{f[2]} @{f[3]} @{f[4]} values
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That relies on an estimate of where the times sit. If each is at the left end of its interval, the mean is only @{lo}.
            - id: b
              text: Quantity B is greater
              why: That puts the times too low. If each is near the right end of its interval, the mean is almost @{lo + 10}.
            - id: equal
              text: The two quantities are equal
              why: That gives the mean one exact value, but a histogram does not show where each time lies within its interval.
            - id: unknown
              text: The relationship cannot be determined
              why: The exact mean is hidden, but it is at least @{lo} and less than @{lo + 10}, and @{B} is outside that range.
        verify: 's = map([0, 3, 5, 9.99], g(t) = sign(f * ([0, 10, 20, 30] + t) / sum(f) - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Push every time to the bottom of its interval
            text: |
              The least possible total uses 0, 10, 20 and 30 minutes for the four bars.
              $$@{f[2]}(10) + @{f[3]}(20) + @{f[4]}(30) = @{S}$$
              So the mean is at least $@{S}/20 = @{lo}$ minutes.
          - title: Push every time toward the top
            text: |
              Each time can rise by anything short of 10 minutes, and so can the mean. It stays below @{lo + 10}.
          - title: Test Quantity B against both bounds
            text: |
              The value @{B} is @{key == "a" ? "below the least possible mean, so Quantity A is greater" : key == "b" ? "above every possible mean, so Quantity B is greater" : "between the bounds, so the relationship cannot be determined"}.
        takeaway: A histogram fixes the mean only to within one interval width, so compare with its bounds and not with a midpoint estimate.
      - id: conditions-on-a-scatterplot
        title: A median from part of a scatterplot
        skill: 4
        kind: chain
        variants:
          - {y: [40, 70, 50, 50, 80, 60, 70, 60, 90, 80, 100], t: 65}
          - {y: [50, 40, 80, 60, 80, 90, 70, 80, 70, 100, 90], t: 75}
          - {y: [40, 50, 40, 60, 70, 50, 60, 60, 80, 70, 90], t: 65}
        let:
          hs: 2 * filter(1:11, f(k) = y[k] > t)
          ls: 2 * filter(1:11, g(k) = y[k] < t)
        prompt: |
          The scatterplot shows the hours of study and the test scores of 11 students. The median study time of the students who scored above @{t} is how many hours greater than the median study time of the other students?
        figures:
          - alt: Eleven points, at 2, 4, 6 and so on up to 22 hours. From left to right their scores are @{y}.
            plot: |
              x 0..24 "Hours of study" step=2
              y 30..110 "Score" ticks=40,50,60,70,80,90,100
              axes height=200
              scatter 2,@{y[1]} 4,@{y[2]} 6,@{y[3]} 8,@{y[4]} 10,@{y[5]} 12,@{y[6]} 14,@{y[7]} 16,@{y[8]} 18,@{y[9]} 20,@{y[10]} 22,@{y[11]}
        choice:
          show: '@{round(it, 1)}'
          right: {value: median(hs) - median(ls)}
          wrong:
            - value: median(hs)
              why: That is the median time of the higher scorers, before the other group's is subtracted.
            - value: median(hs) - 12
              why: That subtracts the median time of all 11 students, instead of that of the other group.
            - value: mean(hs) - mean(ls)
              why: That compares the mean study times of the groups, not their medians.
            - value: median(filter(y, a(x) = x > t)) - median(filter(y, b(x) = x < t))
              why: That compares the median scores, on the vertical axis. Study time is on the horizontal axis.
        verify: 'middle(side) = mean(filter(0:24, m(h) = sumOf(d(k) = side * (y[k] - t) > 0 ? sign(2 * k - h) : 0, 1, 11) == 0)); near(answer, middle(1) - middle(-1))'
        steps:
          - title: Split the points with a horizontal line
            text: |
              The groups are defined by score, on the vertical axis. A line at @{t} has @{count(hs)} points above it and @{count(ls)} below.
          - title: Read the upper group along the other axis
            text: |
              From left to right, their study times are @{hs} hours. The count is even, so the median is halfway between the middle two, at @{median(hs)}.
          - title: Do the same for the lower group and subtract
            text: |
              Their times are @{ls} hours, and the middle one is @{median(ls)}. The difference is $@{median(hs)} - @{median(ls)} = @{median(hs) - median(ls)}$ hours.
        takeaway: In a scatterplot, select the points with one axis and read their values from the other.
  - id: combining-displays
    title: Combining Displays and Drawing Conclusions
    cards:
      - title: Every percent has its own base
        text: |
          When two displays are used together, ask what 100% means in each. A second display often breaks down just **one part** of the first.

          If 40% of a firm's staff are engineers, and 15% of the engineers work remotely, then remote engineers are $0.4 \times 0.15 = 0.06$ of the staff, or 6%. Percents of different bases cannot be added, subtracted or compared until they are turned into amounts, or into shares of one common whole.
      - title: Shares are not amounts
        text: |
          A share can fall while the amount rises. A product with 30% of a market of 200 sells 60 units. With 25% of a market of 400, it sells 100.

          Rates work the same way. A total is a rate times a count, so any two of the three give the other. If a town spends \$600,000 on parks and that is \$50 a resident, it has 12,000 residents.
      - title: What must be true
        text: |
          A statement **must** be true only if no data that fit the display could make it false. Test each statement separately, and try to build a counterexample.

          A display of percents alone says nothing about the sizes of different groups. A mean says little about any individual. But some conclusions are forced. If 80% of a group like tea and 70% like coffee, then at most $20 + 30 = 50$ percent dislike one or the other, so at least half like both.
    problems:
      - id: part-of-a-sector
        title: A table that breaks down one sector
        skill: 5
        variants:
          - {N: 8000, s: 35, a: 25, b: 40, c: 35}
          - {N: 12000, s: 30, a: 40, b: 45, c: 30}
          - {N: 6000, s: 45, a: 30, b: 50, c: 30}
        let:
          p: 100 - b - c
        prompt: |
          The circle graph classifies all @{commas(N)} students at a college, and the table classifies its science students. How many more students major in biology than in physics?

          | Major | Science students |
          |---|---|
          | Biology | @{b}% |
          | Chemistry | @{c}% |
          | Physics | @{p}% |
        figures:
          - alt: A circle graph of all students. Science is @{s}%, arts @{a}% and business @{100 - s - a}%.
            diagram: |
              sector 0,0 3 0..@{3.6 * s} "Science @{s}%" out blue fill
              sector 0,0 3 @{3.6 * s}..@{3.6 * (s + a)} "Arts @{a}%" out orange fill
              sector 0,0 3 @{3.6 * (s + a)}..360 "Business @{100 - s - a}%" out green fill
              height 170
        number:
          answer: N * s * (b - p) / 10000
          slips:
            - value: N * (b - p) / 100
              why: That applies the table's percents to the whole college. They are percents of the science students.
            - value: N * s * b / 10000
              why: That is the number of biology majors, before the physics majors are subtracted.
        verify: 'science = N * s / 100; physics = science - science * b / 100 - science * c / 100; near(physics + answer, science * b / 100)'
        steps:
          - title: Find the base of the table
            text: |
              The table's 100% is the science sector of the graph.
              $$@{s / 100} \times @{commas(N)} = @{commas(N * s / 100)}$$
          - title: Subtract the two shares
            text: |
              Biology and physics are percents of that same base, so they differ by $@{b} - @{p} = @{b - p}$ percent of it.
          - title: Turn the difference into students
            text: |
              Apply it to the science students only.
              $$@{(b - p) / 100} \times @{commas(N * s / 100)} = @{N * s * (b - p) / 10000}$$
        takeaway: When one display breaks down a part of another, that part is the base for its percents.
      - id: one-cell-four-bases
        title: Four percents from one table
        skill: 6
        variants:
          - {a: 30, b: 90, c: 20, d: 60}
          - {a: 60, b: 90, c: 20, d: 80}
        let:
          N: a + b + c + d
        prompt: |
          The table classifies all of a firm's employees. Match each description to the percent that the table supports.

          | Team | Remote | On site |
          |---|---|---|
          | Sales | @{a} | @{b} |
          | Support | @{c} | @{d} |
        match:
          - left: Share of Sales who are remote
            right: '@{pct(a / (a + b))}'
            why: The base is the Sales row, @{a + b} people.
          - left: Share of remote staff who are in Sales
            right: '@{pct(a / (a + c))}'
            why: The base is the Remote column, @{a + c} people.
          - left: Share of all staff who are remote and in Sales
            right: '@{pct(a / N)}'
            why: The base is the whole firm, @{N} people.
          - left: Share of all staff who are remote, in Sales, or both
            right: '@{pct((a + b + c) / N)}'
            why: Only the @{d} on-site Support staff are left out.
        steps:
          - title: Add the totals that the table omits
            text: |
              Sales has $@{a} + @{b} = @{a + b}$ people, the remote staff number $@{a} + @{c} = @{a + c}$, and the firm has @{N}.
          - title: Divide the shared cell by each base
            text: |
              The @{a} remote Sales staff are @{pct(a / (a + b))} of Sales, @{pct(a / (a + c))} of the remote staff and @{pct(a / N)} of the firm.
          - title: Count those in either group once
            text: |
              Three cells are remote, in Sales, or both.
              $$\frac{@{a} + @{b} + @{c}}{@{N}} = @{pct((a + b + c) / N)}$$
        takeaway: The group named after "of" is the denominator, and the same cell gives a different percent for each group.
      - id: what-a-survey-forces
        title: Conclusions from a survey
        skill: 6
        kind: chain
        prompt: |
          The graph shows the percent of the households in a town that own each of three devices. Which of the following must be true?

          I. At least 45% own both a laptop and a television.

          II. Some household owns all three devices.

          III. At most 20% own none of the three.
        figures:
          - alt: A bar graph. 80 percent of households own a television, 65 percent a laptop and 40 percent a tablet.
            plot: |
              categories "Television" "Laptop" "Tablet"
              y 0..100 "Households (%)" step=20
              axes height=140
              bars 80 65 40 values
        choice:
          right: I and III only
          wrong:
            - text: I only
              why: The graph has no bar for "none," but the television owners alone are 80%, which leaves at most 20%.
            - text: III only
              why: The graph does not show overlaps, but 80% and 65% cannot fit into 100% without sharing 45%.
            - text: II and III only
              why: The bars total 185%, which forces overlaps of two devices. An overlap of all three is forced only above 200%.
            - text: I, II and III
              why: Statement II is likely but not forced. All the tablet owners could be among the 55% who lack one of the other devices.
        steps:
          - title: Find the least overlap of the two largest groups
            text: |
              Only 20% lack a television and 35% lack a laptop. So at most 55% lack one or the other, and at least 45% own both. I must be true.
          - title: Try to avoid a triple overlap
            text: |
              Let exactly 45% own both a television and a laptop. The 40% who own tablets fit within the other 55%, and then nobody owns all three. II can be false.
          - title: Bound those who own nothing
            text: |
              A household with none of the devices has no television, and only 20% are without one. III must be true.
        takeaway: To test a claim about overlapping percents, arrange the groups to overlap as little as possible.
      - id: shares-of-unknown-totals
        title: Bus riders in two cities
        skill: 6
        kind: chain
        variants:
          - {cx: 60, bx: 25, cy: 40, by: 20, rel: more, key: unknown}
          - {cx: 50, bx: 20, cy: 75, by: 15, rel: more, key: a}
          - {cx: 70, bx: 21, cy: 40, by: 16, rel: fewer, key: b}
        let:
          kx: bx / cx
          ky: by / cy
        prompt: |
          The table shows how the commuters in two cities travel. City X has @{rel} car commuters than City Y.

          | Method | City X | City Y |
          |---|---|---|
          | Car | @{cx}% | @{cy}% |
          | Bus | @{bx}% | @{by}% |
          | Other | @{100 - cx - bx}% | @{100 - cy - by}% |

          Compare the quantities.

          **Quantity A:** The number of bus commuters in City X

          **Quantity B:** The number of bus commuters in City Y
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That compares @{bx}% with @{by}%, but they are percents of different totals.
            - id: b
              text: Quantity B is greater
              why: That makes City X too small. It could have ten times as many commuters as City Y, and then far more bus riders.
            - id: equal
              text: The two quantities are equal
              why: That would need one exact ratio between the cities' sizes, and only an inequality is given.
            - id: unknown
              text: The relationship cannot be determined
              why: The totals are unknown, but City X has both @{rel} car commuters and @{rel} bus riders for each of them.
        verify: 'sizes = filter(1:400, f(n) = rel == "more" ? n * cx > 100 * cy : n * cx < 100 * cy); s = map(sizes, g(n) = sign(n * bx - 100 * by)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Find what links the two columns
            text: |
              Each column is a percent of its own city's total, so the columns cannot be compared directly. The only link is the car commuters. Call their numbers $x$ and $y$, with $x @{rel == "more" ? ">" : "<"} y$.
          - title: Express the bus riders through that link
            text: |
              Within one city, amounts are in the same ratio as percents.
              $$\begin{aligned} A &= \frac{@{bx}}{@{cx}}x = @{frac(kx)}x \\[6pt] B &= \frac{@{by}}{@{cy}}y = @{frac(ky)}y \end{aligned}$$
          - title: See whether the two factors agree
            text: |
              City X has @{rel} car commuters and the @{kx > ky ? "larger" : "smaller"} multiplier. @{key == "a" ? "Both favor X, so Quantity A is greater" : key == "b" ? "Both favor Y, so Quantity B is greater" : "A slight lead in cars leaves it with fewer bus riders, and a large lead gives it more. The relationship cannot be determined"}.
        takeaway: Percents of different totals can be compared only through some fact that links the totals.
      - id: share-down-amount-up
        title: Market size and market share
        skill: 5
        kind: chain
        variants:
          - {T: [200, 300, 400], s: [30, 28, 24]}
          - {T: [250, 350, 450], s: [24, 22, 20]}
          - {T: [150, 250, 350], s: [35, 30, 21]}
        let:
          a: T[1] * s[1] / 100
          b: T[3] * s[3] / 100
          u: T[1] - a
          v: T[3] - b
        prompt: |
          The graph shows the total number of electric bicycles sold in a country, and the table shows Brand Z's share of those sales. By what percent did the number that Brand Z sold increase from 2020 to 2024?

          | Year | Brand Z's share |
          |---|---|
          | 2020 | @{s[1]}% |
          | 2022 | @{s[2]}% |
          | 2024 | @{s[3]}% |
        figures:
          - alt: A bar graph of total sales in thousands. For 2020, 2022 and 2024 the values are @{T}.
            plot: |
              categories "2020" "2022" "2024"
              y 0..500 "All brands (thousands)" step=100
              axes height=150
              bars @{T[1]} @{T[2]} @{T[3]} values
        number:
          answer: round(100 * (b - a) / a, 6)
          unit: '%'
          slips:
            - value: round(100 * (T[3] - T[1]) / T[1], 1)
              why: That is the growth of the whole market. Brand Z grew less, because its share fell.
            - value: round(100 * (b - a) / b, 1)
              why: That divides the increase by the 2024 sales. The base is the earlier year.
            - value: round(100 * b / a, 6)
              why: That is the 2024 sales as a percent of the 2020 sales, which includes the original 100%.
        verify: near(1 + answer / 100, (T[3] / T[1]) * (s[3] / s[1]))
        steps:
          - title: Turn the earlier share into an amount
            text: |
              Each share is a percent of its own year's bar. In 2020, Brand Z sold $@{s[1] / 100} \times @{T[1]} = @{a}$ thousand bicycles.
          - title: Do the same for the later year
            text: |
              In 2024 it had a smaller share of a much larger market: $@{s[3] / 100} \times @{T[3]} = @{b}$ thousand.
          - title: Find the percent change in the amounts
            text: |
              Divide the increase by the 2020 amount.
              $$\frac{@{b} - @{a}}{@{a}} = @{100 * (b - a) / a}\%$$
        takeaway: A falling share of a growing total can still be a rising amount, so convert to amounts first.
      - id: combined-rate-from-totals
        title: Spending per student across districts
        skill: 5
        kind: chain
        variants:
          - {S: [48, 36, 60], r: [8, 18, 15]}
          - {S: [90, 40, 36], r: [9, 20, 12]}
          - {S: [80, 32, 54], r: [10, 16, 18]}
        let:
          n: S ./ r
          avg: 1000 * sum(S) / sum(n)
        prompt: |
          The graph shows the total spending of a county's three school districts, and the table shows their spending per student. To the nearest \$100, what is the spending per student for the three districts combined?

          | District | Per student |
          |---|---|
          | Ash | @{money(1000 * r[1], 0)} |
          | Birch | @{money(1000 * r[2], 0)} |
          | Cedar | @{money(1000 * r[3], 0)} |
        figures:
          - alt: A bar graph of total spending in millions of dollars. For Ash, Birch and Cedar the values are @{S}.
            plot: |
              categories "Ash" "Birch" "Cedar"
              y 0..100 "Spending ($ millions)" step=20
              axes height=150
              bars @{S[1]} @{S[2]} @{S[3]} values
        choice:
          show: '@{money(100 * round(it / 100), 0)}'
          right: {value: avg}
          wrong:
            - value: 1000 * mean(r)
              why: That averages the three rates, as if the districts had equal numbers of students.
            - value: 1000 * (S * r) / sum(S)
              why: That weights each rate by dollars spent. A rate per student must be weighted by students.
            - value: 1000 * median(r)
              why: That is the middle one of the three rates, which takes no account of the districts' sizes.
            - value: 1000 * sum(r)
              why: That adds the three rates. Combining districts adds their students as well as their dollars.
        verify: near(sumOf(f(k) = answer * S[k] / r[k], 1, 3), 1000 * sum(S))
        steps:
          - title: Recover the quantity that neither display shows
            text: |
              A combined rate needs the number of students, which is total spending divided by spending per student. Millions divided by thousands gives thousands of students.
              $$\frac{@{S[1]}}{@{r[1]}} = @{n[1]}, \quad \frac{@{S[2]}}{@{r[2]}} = @{n[2]}, \quad \frac{@{S[3]}}{@{r[3]}} = @{n[3]}$$
          - title: Total the dollars and the students
            text: |
              The districts spend $@{S[1]} + @{S[2]} + @{S[3]} = @{sum(S)}$ million dollars on $@{n[1]} + @{n[2]} + @{n[3]} = @{sum(n)}$ thousand students.
          - title: Divide the totals
            text: |
              In thousands of dollars per student,
              $$\frac{@{sum(S)}}{@{sum(n)}} \approx @{fix(avg / 1000, 1)}$$
              That is @{money(100 * round(avg / 100), 0)}.
        takeaway: A combined rate is the total amount over the total count, and the counts may have to be recovered first.
