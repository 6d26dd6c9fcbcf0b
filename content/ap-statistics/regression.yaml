skills:
  - Describe a scatterplot's direction, form, strength and unusual points
  - Interpret a correlation and know what it cannot show
  - Predict from a regression line and recognize extrapolation
  - Find residuals and judge a fit from a residual plot
  - Find and interpret the least-squares slope and intercept
  - Interpret the coefficient of determination
lessons:
  - id: scatterplots-and-correlation
    title: Scatterplots and Correlation
    cards:
      - title: Four things to describe
        text: |
          A scatterplot has the explanatory variable across and the response up. Describe its **direction** (positive or negative), **form** (linear or curved), **strength** (how closely the points follow that form) and any **unusual features**, such as clusters or points off the pattern.

          This plot shows a strong, positive, linear association, apart from point A. Neither of A's coordinates is extreme. It is unusual because its score is low for that much practice.
        figures:
          - alt: Seven points rise along a line from 1 hour and a score of 20 to 9 hours and a score of 88. Point A, at 7 hours and a score of 30, lies far below them.
            plot: |
              x 0..10 "Practice (hours)" step=2
              y 0..100 "Score" step=20
              axes height=130
              scatter 1,20 2,32 3,36 5,56 6,60 8,81 9,88
              point 7,30 "A" orange
      - title: What r measures
        text: |
          The **correlation** $r$ runs from −1 to 1. Its sign gives the direction of a **linear** association, and its distance from 0 gives the strength. It is built from z-scores.
          $$r = \frac{\sum z_x z_y}{n - 1}$$
          So it has no units. Swapping the axes, adding a constant or changing units leaves it alone. If height in inches and weight in pounds have $r = 0.7$, so do weight in kilograms and height in meters. Reversing one scale changes only the sign.
      - title: What r cannot tell you
        text: |
          A correlation near 1 does not prove that the form is linear, and one near 0 does not rule out a strong curve. It does not show cause.

          It is also not resistant. A distant point in line with the pattern pushes $r$ toward 1 or −1, and a point off the pattern weakens it. A point far to the left or right also tilts the best-fitting line toward itself.

          Separate clusters can create an overall trend that holds within none of them. Across a whole school, shoe size and reading level rise together, but within one grade they hardly do.
    problems:
      - id: match-correlations
        title: Three plots and their correlations
        skill: 1
        prompt: |
          Match each scatterplot to the value closest to its correlation.
        figures:
          - alt: In plot P, nine points fall gently and lie very close to a straight line.
            plot: |
              x 0..10 "Plot P" bare
              y 0..10 bare
              axes height=90 nogrid
              scatter 1,6.6 2,6.1 3,5.9 4,5.3 5,5.1 6,4.5 7,4.3 8,3.7 9,3.5
          - alt: In plot Q, nine points fall steeply overall but are widely scattered.
            plot: |
              x 0..10 "Plot Q" bare
              y 0..10 bare
              axes height=90 nogrid
              scatter 1,9 2,5 3,8.5 4,3.5 5,7 6,2 7,6.5 8,1 9,4
          - alt: In plot R, nine points rise and then fall along a symmetric arch.
            plot: |
              x 0..10 "Plot R" bare
              y 0..10 bare
              axes height=90 nogrid
              scatter 1,1 2,4.4 3,7 4,8.4 5,9 6,8.5 7,6.9 8,4.5 9,1
        match:
          - left: Plot P
            right: $-1$
            why: The slope is gentle, but the points hug a falling line.
          - left: Plot Q
            right: $-0.6$
            why: The trend is downward, with a good deal of scatter around it.
          - left: Plot R
            right: $0$
            why: The rising half and the falling half cancel, leaving no linear trend.
        verify: u = [1,2,3,4,5,6,7,8,9]; r(v) = (u - 5) * (v - mean(v)) / (8 * std(u) * std(v)); r([6.6,6.1,5.9,5.3,5.1,4.5,4.3,3.7,3.5]) < -0.99 and abs(r([9,5,8.5,3.5,7,2,6.5,1,4]) + 0.6) < 0.05 and abs(r([1,4.4,7,8.4,9,8.5,6.9,4.5,1])) < 0.02
        steps:
          - title: Look for an overall direction
            text: |
              P and Q both fall from left to right, so their correlations are negative. R ends at the height where it began.
          - title: Compare scatter, not steepness
            text: |
              Q falls faster, but P's points are much closer to a line. So P is near −1, and Q is the moderate −0.6.
          - title: Account for the arch
            text: |
              R shows a very strong relationship, but no sloping line describes it better than a flat one, so its correlation is near 0.
        takeaway: Correlation measures closeness to a straight line, not steepness and not closeness to a curve.
      - id: r-from-z-scores
        title: A correlation from standardized values
        skill: 2
        variants:
          - {zy: [-1, 0, -1, 1, 1]}
          - {zy: [1, 0, -1, 1, -1]}
          - {zy: [1, 1, -1, 0, -1]}
        let:
          pr: '[-1, -1, 0, 1, 1] .* zy + 0'
          S: sum(pr)
        prompt: |
          The table gives the z-scores of rainfall and of crop yield for a sample of five farms.

          | Farm | Rainfall | Yield |
          |---|---|---|
          | 1 | $-1$ | $@{zy[1]}$ |
          | 2 | $-1$ | $@{zy[2]}$ |
          | 3 | $0$ | $@{zy[3]}$ |
          | 4 | $1$ | $@{zy[4]}$ |
          | 5 | $1$ | $@{zy[5]}$ |

          What is the correlation between rainfall and yield?
        number:
          answer: S / 4
          slips:
            - value: S / 5
              why: That divides by 5. Like the sample standard deviation, the correlation divides by $n - 1$.
        verify: near(answer, 1 - variance([-1, -1, 0, 1, 1] - zy) / 2)
        steps:
          - title: Multiply each farm's two z-scores
            text: |
              A product is positive when a farm is on the same side of both means, and negative when it is on opposite sides. The products are @{pr}.
          - title: Combine the products
            text: |
              They add to $@{S}$, and there are five farms.
              $$r = \frac{@{S}}{5 - 1} = @{S / 4}$$
          - title: Read the sign
            text: |
              Among these farms, more rain tends to go with @{S > 0 ? "higher" : "lower"} yield. The original units never entered the calculation.
        takeaway: A correlation averages products of z-scores, which is why it has no units.
      - id: describe-the-plot
        title: Describing a cooling pattern
        skill: 1
        prompt: |
          A café measured the temperatures of 12 cups of tea at various times after pouring. Which best describes the scatterplot?
        figures:
          - alt: Temperature falls quickly from 90 °C at 1 minute to 49 °C at 20 minutes, then levels off to 25 °C at 56 minutes. One cup, at 40 minutes, is at 62 °C, while those near it in time are near 32 °C.
            plot: |
              x 0..60 "Time (min)" step=10
              y 0..100 "Temperature (°C)" step=20
              scatter 1,90 4,80 8,70 12,61 16,54 20,49 26,40 32,35 38,32 40,62 47,27 56,25
        choice:
          right: Negative and curved, with an unusual cup at 40 minutes
          wrong:
            - text: Negative and linear, with an unusual cup at 40 minutes
              why: A line falls at a steady rate. These cups lose about 40 °C in the first 20 minutes, but under 10 °C in the last 20.
            - text: Negative and curved, with an unusual cup at 1 minute
              why: That cup is the hottest, but it lies right on the curve that the others follow.
            - text: Positive and curved, with an unusual cup at 40 minutes
              why: The curve bends upward as it flattens, but later cups are cooler, so the direction is negative.
        steps:
          - title: Read the direction
            text: |
              Cups that have stood longer tend to be cooler, so the association is negative.
          - title: Compare the early and late slopes
            text: |
              The temperature falls about 3 °C a minute at first and well under 1 °C a minute near the end. A changing slope means a curved form.
          - title: Look for a point off the pattern
            text: |
              Cups near 40 minutes are at about 30 °C, but one is at 62 °C. That temperature is ordinary for the data as a whole, yet far too high for its time.
        takeaway: A point is unusual in a scatterplot when it breaks the pattern, even if neither coordinate is extreme.
      - id: rescaled-correlation
        title: A correlation after recoding
        skill: 2
        kind: chain
        variants:
          - {r: 0.72, Q: 50}
          - {r: 0.66, Q: 40}
          - {r: 0.84, Q: 80}
        prompt: |
          For a driving school's students, the correlation between hours of study ($x$) and the number of correct answers on a test of @{Q} questions ($y$) is @{r}. An instructor makes a new scatterplot, with the number of questions **not** answered correctly on the horizontal axis and study time in **minutes** on the vertical axis. What is the correlation in the new plot?
        choice:
          show: '$@{fix(it, 3)}$'
          right: {value: -r}
          wrong:
            - value: r
              why: New units and swapped axes change nothing, but counting misses reverses the order of the scores.
            - value: 1 - r
              why: That takes a complement, as for a probability. Reversing a scale keeps the strength and changes the sign.
            - value: -r / 60
              why: That converts units as one would for a slope. A correlation has no units.
        verify: u = [-1, 0, 1]; v = 30 + r * u + sqrt((1 - r^2) / 3) * [1, -2, 1]; A = Q - v; B = 60 * (u + 5); near(answer, (A - mean(A)) * (B - mean(B)) / (2 * std(A) * std(B)))
        steps:
          - title: Follow the z-scores of study time
            text: |
              Changing hours to minutes multiplies each deviation and the standard deviation by 60, so the z-scores stay the same.
          - title: Follow the z-scores of the test result
            text: |
              The number missed is $@{Q} - y$. A student above the mean in correct answers is equally far below it in misses, so each z-score changes sign.
          - title: Rebuild the correlation
            text: |
              Every product of z-scores changes sign, and swapping the axes only reorders its two factors. The new correlation is $-@{r}$.
        takeaway: Changing units or swapping axes keeps a correlation, and reversing one scale flips its sign.
      - id: remove-a-point
        title: Removing one store from a plot
        skill: 2
        kind: chain
        variants:
          - {ys: [3, 5, 2.5, 5.5, 3, 4.5], px: 18, py: 17, key: dd, rest: 'form a loose cloud with almost no trend'}
          - {ys: [3, 5.5, 6.5, 9.5, 10.5, 13], px: 18, py: 10, key: uu, rest: 'lie close to a steeply rising line'}
          - {ys: [3, 3.6, 3.9, 4.6, 4.9, 5.5], px: 8, py: 17, key: ud, rest: 'lie close to a gently rising line'}
        let:
          u: '[2, 3, 4, 5, 6, 7]'
          U: concat(u, [px])
          W: concat(ys, [py])
          b0: (u - mean(u)) * ys / (5 * variance(u))
          b1: (U - mean(U)) * W / (6 * variance(U))
        prompt: |
          The scatterplot shows the number of employees and the daily sales at seven stores. If store A is removed, what happens to the correlation and to the slope of the line that best fits the points?
        figures:
          - alt: Six stores with 2, 3, 4, 5, 6 and 7 employees have sales of @{ys} thousand dollars. Store A has @{px} employees and sales of @{py} thousand dollars.
            plot: |
              x 0..20 "Employees" step=4
              y 0..20 "Sales (thousands of dollars)" step=4
              scatter 2,@{ys[1]} 3,@{ys[2]} 4,@{ys[3]} 5,@{ys[4]} 6,@{ys[5]} 7,@{ys[6]}
              point @{px},@{py} "A" orange
        choice:
          pick: key
          options:
            - id: uu
              text: The correlation rises and the slope rises
              why: Store A lies above the trend of the others on the right, so it was tilting the line up. The slope falls without it.
            - id: ud
              text: The correlation rises and the slope falls
              why: '@{key == "dd" ? "Removing an unusual point does not always strengthen a correlation. Here store A creates nearly all of the trend." : "Store A lies far below the trend of the others on the right, so it was flattening the line."}'
            - id: du
              text: The correlation falls and the slope rises
              why: '@{key == "dd" ? "Store A pulls the right end of the line up, so the line is flatter without it." : "Fewer points do not mean a weaker correlation. The six that remain are almost on a line."}'
            - id: dd
              text: The correlation falls and the slope falls
              why: That happens when a distant point creates the trend. Here the other six are nearly on a line, and store A is off it.
        verify: 'sl(p, q) = (mean(p .* q) - mean(p) * mean(q)) / variance(p, "uncorrected"); co(p, q) = sl(p, q) * std(p) / std(q); p0 = [2, 3, 4, 5, 6, 7]; p1 = concat(p0, [px]); q1 = concat(ys, [py]); answer == (co(p0, ys) > co(p1, q1) ? (sl(p0, ys) > sl(p1, q1) ? "uu" : "ud") : (sl(p0, ys) > sl(p1, q1) ? "du" : "dd"))'
        steps:
          - title: Cover store A and look at the rest
            text: |
              The other six stores @{rest}.
          - title: See which way A pulls the line
            text: |
              Store A is to the right of the others and @{b1 > b0 ? "above" : "below"} their trend, so it pulls the right end of the line @{b1 > b0 ? "up" : "down"}. Without it, the slope @{b1 > b0 ? "falls" : "rises"}, from about @{fix(b1, 2)} to @{fix(b0, 2)}.
          - title: Judge the closeness to a line separately
            text: |
              @{key == "dd" ? "With A, the plot looks like two ends of a long line. Without it, only the cloud is left." : "Store A is the only point that spoils a nearly perfect line."} The correlation goes from about @{fix(b1 * std(U) / std(W), 2)} to @{fix(b0 * std(u) / std(ys), 2)}.
        takeaway: To judge a point's influence, picture the plot without it, and consider slope and correlation separately.
      - id: two-clusters
        title: Two species in one plot
        skill: 1
        kind: chain
        prompt: |
          The scatterplot shows the body mass and sprint speed of lizards of two species. For all 12 lizards together, the correlation is about 0.8. Which statement is best supported?
        figures:
          - alt: Six lizards of species J fall from 1.6 m/s at 10 g to 1.0 m/s at 20 g. Six of species K fall from 3.1 m/s at 34 g to 2.4 m/s at 44 g.
            plot: |
              x 0..50 "Mass (g)" step=10
              y 0..4 "Speed (m/s)" step=1
              axes legend
              scatter 10,1.6 12,1.55 14,1.3 16,1.3 18,1.1 20,1.0 "Species J"
              scatter 34,3.1 36,2.9 38,2.9 40,2.6 42,2.55 44,2.4 "Species K"
        choice:
          right: Within each species, the correlation is strongly negative
          wrong:
            - text: Within each species, the correlation is also close to 0.8
              why: A correlation for combined groups need not hold inside them. Each cluster slopes downward.
            - text: Within each species, the correlation is close to zero
              why: Each cluster covers a short range, but its points lie close to a falling line.
            - text: One rising line describes the data well, since 0.8 is high
              why: A high correlation does not establish a linear form. A rising line runs against the trend inside both clusters.
        steps:
          - title: Look at the form before the number
            text: |
              The points fall in two separate clusters, so one correlation may not describe them well.
          - title: Read each cluster alone
            text: |
              In species J, speed drops steadily from about 1.6 to 1.0 m/s as mass rises. In K it drops from about 3.1 to 2.4 m/s. Both patterns are tight and negative.
          - title: Explain the positive overall value
            text: |
              Every K lizard is above the overall mean in both mass and speed, and every J lizard is below in both. The 0.8 reflects the gap between the species.
        takeaway: Combining groups can reverse the direction of an association that holds within each of them.
  - id: predictions-and-residuals
    title: Predictions and Residuals
    cards:
      - title: A line predicts within its range
        text: |
          A regression line $\hat{y} = a + bx$ gives the **predicted** response for a value of $x$. Put $x$ in the units that the model uses.

          For puppies aged 2 to 6 months, suppose that mass in kilograms follows $\hat{y} = 1 + 3x$. At 4 months the prediction is $1 + 3(4) = 13$ kg.

          Using the line outside the range of the data is **extrapolation**. At 60 months it predicts 181 kg. However well a line fits its data, nothing shows that the pattern continues.
      - title: A residual is actual minus predicted
        text: |
          A **residual** is the vertical distance from the line to a point.
          $$\text{residual} = y - \hat{y}$$
          A puppy that is predicted to weigh 13 kg but weighs 11 kg has a residual of $11 - 13 = -2$ kg. A negative residual means that the point is below the line, so the line **overestimates**. A positive one means that it underestimates.

          The residuals from a least-squares line always add to zero, whether or not the line fits well.
      - title: Reading a residual plot
        text: |
          A **residual plot** shows each residual against $x$ or against the predicted value. Its zero line stands for the regression line.

          Patternless scatter, as here, supports a linear model. A curve means that the relationship is not linear, even if the correlation is high. A fan shape means that predictions are less precise where the residuals spread out. The plot does not show the direction of the association, because the line has been subtracted.
        figures:
          - alt: Ten residuals scatter above and below zero with no pattern.
            plot: |
              x 1..7 "Age (months)" step=1
              y -3..3 "Residual (kg)" step=1
              axes height=120
              scatter 2,0.8 2.4,-1.6 2.9,1.5 3.3,0.4 4,-2 4.2,1.1 4.6,-1.7 5.1,0.9 5.5,-1.5 6,2.1
    problems:
      - id: predict-price
        title: A prediction in the right units
        skill: 3
        variants:
          - {a: 28.4, b: 0.14, miles: 45000}
          - {a: 31.5, b: 0.16, miles: 70000}
          - {a: 24.8, b: 0.12, miles: 85000}
        let:
          u: miles / 1000
          y: round(a - b * u, 3)
        prompt: |
          For used vans with 20,000 to 120,000 miles, a regression line is $\hat{y} = @{a} - @{b}x$, where $x$ is the mileage in thousands of miles and $y$ is the price in thousands of dollars. What is the predicted price, in dollars, of a van with @{commas(miles)} miles?
        number:
          answer: round(1000 * y)
          unit: $
          slips:
            - value: y
              why: That is in thousands of dollars, the model's unit. The question asks for dollars.
            - value: round(1000 * (a + b * u))
              why: That adds the mileage term. The slope is negative, so more miles lower the price.
        verify: near(answer, ode(f(t, p) = -b, 0, 1000 * a, miles))
        steps:
          - title: Put the mileage in the model's unit
            text: |
              The model counts thousands of miles, so $x = @{u}$. That is within the data's range of 20 to 120.
          - title: Evaluate the line
            text: |
              Each thousand miles takes @{b} off the prediction.
              $$@{a} - @{b}(@{u}) = @{y}$$
          - title: Convert the result to dollars
            text: |
              The response is in thousands, so the predicted price is @{money(1000 * y, 0)}.
        takeaway: Convert into the model's units before predicting, and back out of them afterward.
      - id: rank-residuals
        title: Ranking four residuals
        skill: 4
        prompt: |
          A courier predicts delivery time in minutes by $\hat{y} = 10 + 3x$, where $x$ is the distance in miles. Order these deliveries by residual, from most negative to most positive.
        order:
          - text: 10 miles in 35 minutes
            why: It took the longest, but 5 minutes less than the predicted 40.
          - text: 3 miles in 18 minutes
            why: It came in 1 minute under the predicted 19.
          - text: 7 miles in 33 minutes
            why: It ran 2 minutes over the predicted 31.
          - text: 4 miles in 28 minutes
            why: It ran 6 minutes over the predicted 22, the largest underestimate.
        steps:
          - title: Predict each delivery
            text: |
              For 3, 4, 7 and 10 miles, the line gives 19, 22, 31 and 40 minutes.
          - title: Take actual minus predicted
            text: |
              In the same order, the residuals in minutes are
              $$\begin{aligned} 18 - 19 &= -1 \\ 28 - 22 &= 6 \\ 33 - 31 &= 2 \\ 35 - 40 &= -5 \end{aligned}$$
          - title: Sort with the signs kept
            text: |
              The order is −5, −1, 2, 6. It runs from the point farthest below the line to the one farthest above.
        takeaway: A residual compares a response with its own prediction, not with the other responses.
      - id: trust-a-prediction
        title: How far to trust a line
        skill: 3
        variants:
          - {a: -12, b: 2.5, lo: 14, hi: 56, d: 150}
          - {a: -20, b: 3.0, lo: 15, hi: 60, d: 180}
        prompt: |
          A student measures sunflowers that are @{lo} to @{hi} days old and fits $\hat{y} = @{a} + @{b}x$, where $x$ is age in days and $y$ is height in centimeters. The correlation is 0.98, and the residual plot shows no pattern. She predicts a height of @{a + b * d} cm at @{d} days. Which is the best assessment of this prediction?
        choice:
          right: Doubtful, because growth may not stay linear past @{hi} days
          wrong:
            - text: Reliable, because a correlation of 0.98 leaves little error
              why: The correlation describes the fit from @{lo} to @{hi} days. It says nothing about older plants.
            - text: Reliable, because the residual plot supports a linear model
              why: There are residuals only where there are data, so the plot supports the line only up to @{hi} days.
            - text: Doubtful, because a negative intercept makes the line invalid
              why: Age 0 is outside the data too. A line can have a meaningless intercept and still predict well within its range.
        steps:
          - title: Compare the age with the range of the data
            text: |
              The oldest plant measured was @{hi} days old. A prediction at @{d} days reaches @{d - hi} days beyond any evidence.
          - title: Ask what the good fit shows
            text: |
              The correlation and residual plot show steady growth of about @{b} cm a day between days @{lo} and @{hi}, and nothing more.
          - title: Consider what could change
            text: |
              Sunflowers stop growing taller once they flower. The arithmetic is right, but @{a + b * d} cm is probably far too high.
        takeaway: No measure of fit can justify a prediction far outside the range of the data.
      - id: curved-residuals
        title: A pattern in the residuals
        skill: 4
        kind: chain
        variants:
          - {g: 1, b: 4, a: 10, key: faster}
          - {g: -1, b: 4, a: 10, key: slower}
          - {g: 1, b: -4, a: 60, key: slower}
        let:
          res: g * [5, 0, -3, -4, -3, 0, 5] + 0
          ys: a + b * [2, 4, 6, 8, 10, 12, 14] + res
        prompt: |
          A technician records the depth of water in a tank, $y$ centimeters, after $x$ minutes. The least-squares line is $\hat{y} = @{a} @{signed(b)}x$, and its residual plot is shown. Which describes how the actual depth changes over this time?
        figures:
          - alt: At 2, 4, 6, 8, 10, 12 and 14 minutes, the residuals are @{res} centimeters.
            plot: |
              x 0..16 "Time (min)" step=2
              y -6..6 "Residual (cm)" step=2
              scatter 2,@{res[1]} 4,@{res[2]} 6,@{res[3]} 8,@{res[4]} 10,@{res[5]} 12,@{res[6]} 14,@{res[7]}
        choice:
          pick: key
          options:
            - id: faster
              text: 'It @{b > 0 ? "rises" : "falls"} throughout, more and more quickly'
              why: That bends the wrong way. The depth changes by @{abs(ys[2] - ys[1])} cm in the first two minutes shown and by only @{abs(ys[7] - ys[6])} cm in the last two.
            - id: slower
              text: 'It @{b > 0 ? "rises" : "falls"} throughout, more and more slowly'
              why: That bends the wrong way. The depth changes by only @{abs(ys[2] - ys[1])} cm in the first two minutes shown and by @{abs(ys[7] - ys[6])} cm in the last two.
            - id: turn
              text: 'It @{g > 0 ? "falls" : "rises"} until 8 minutes, and then it @{g > 0 ? "rises" : "falls"} again'
              why: That describes the residuals. The actual depth is the line plus the residual, and the line changes faster.
            - id: steady
              text: 'It @{b > 0 ? "rises" : "falls"} throughout, at a nearly steady rate'
              why: A steady rate would leave residuals with no pattern. These follow a clear curve.
        steps:
          - title: Recall what a residual plot leaves out
            text: |
              It shows only the departures from the line. The actual depth is the prediction plus the residual.
          - title: Rebuild the depths
            text: |
              At 2 minutes the line gives @{a + 2 * b} cm and the residual is $@{res[1]}$, so the depth is @{ys[1]} cm. Doing this at every point gives @{ys}.
          - title: Compare successive changes
            text: |
              The depth @{b > 0 ? "rises" : "falls"} in every interval, by @{abs(ys[2] - ys[1])} cm in the first and @{abs(ys[7] - ys[6])} cm in the last. The rate keeps @{b * g > 0 ? "growing" : "shrinking"}, so a line is not the right model.
        takeaway: A curved residual plot shows a bend around the line, not the shape of the data themselves.
      - id: actual-from-residual-plot
        title: An actual value from a residual plot
        skill: 4
        kind: chain
        variants:
          - {a: -40, b: 6, j: 3}
          - {a: -25, b: 5, j: 5}
          - {a: -60, b: 8, j: 2}
        let:
          res: '[-5, 15, -15, 10, -10, 5, 0]'
          u: 16 + 2 * j
          p: a + b * u
          r: res[j]
        prompt: |
          A stand's daily sales of lemonade, $y$ cups, are predicted from the high temperature, $x$ °C, by $\hat{y} = @{a} + @{b}x$. The residual plot for the seven days of data is shown. How many cups were actually sold on the day with a high of @{u} °C?
        figures:
          - alt: At 18, 20, 22, 24, 26, 28 and 30 °C, the residuals are @{res} cups.
            plot: |
              x 16..32 "High (°C)" step=2
              y -20..20 "Residual (cups)" step=5
              scatter 18,@{res[1]} 20,@{res[2]} 22,@{res[3]} 24,@{res[4]} 26,@{res[5]} 28,@{res[6]} 30,@{res[7]}
        choice:
          show: '@{it}'
          right: {value: p + r}
          wrong:
            - value: p
              why: That is the prediction. The residual shows that this day was off the line.
            - value: p - r
              why: That takes a residual to be predicted minus actual, which moves the wrong way from the line.
            - value: b * u + r
              why: That leaves the intercept out of the prediction.
        verify: plotted = [-5, 15, -15, 10, -10, 5, 0]; near(answer - a - b * (16 + 2 * j), plotted[j])
        steps:
          - title: Find the prediction for that day
            text: |
              The zero line of the plot stands for this value.
              $$@{a} + @{b}(@{u}) = @{p}$$
          - title: Read the day's residual
            text: |
              The point at @{u} °C is at $@{r}$, so sales were @{abs(r)} cups @{r > 0 ? "above" : "below"} the prediction.
          - title: Put the two together
            text: |
              A residual is $y - \hat{y}$, so the actual value is the prediction plus the residual.
              $$@{p} @{signed(r)} = @{p + r}$$
        takeaway: The line and the residual plot together give back the original data.
      - id: second-residual
        title: One residual from another
        skill: 4
        kind: chain
        variants:
          - {b: 2.5, x1: 20, y1: 68, r1: 6, x2: 28, y2: 79}
          - {b: 1.5, x1: 30, y1: 61, r1: -4, x2: 42, y2: 88}
          - {b: 2.0, x1: 16, y1: 55, r1: 7, x2: 25, y2: 68}
        let:
          p1: y1 - r1
          p2: p1 + b * (x2 - x1)
        prompt: |
          A least-squares line predicts the height of a pine, in feet, from its trunk diameter, in inches. Its slope is @{b}. One pine has diameter @{x1} inches, height @{y1} feet and a residual of $@{r1}$ feet. What is the residual of a pine with diameter @{x2} inches and height @{y2} feet?
        choice:
          show: '$@{it}$ feet'
          right: {value: y2 - p2}
          wrong:
            - value: p2 - y2
              why: That is predicted minus actual. A residual is actual minus predicted.
            - value: y2 - p2 - r1
              why: That runs the line through the first pine, which is actually @{abs(r1)} feet off it.
            - value: y2 - p2 - 2 * r1
              why: That adds the first residual to the height to get its prediction. It should be subtracted.
        verify: near(((y2 - answer) - (y1 - r1)) / (x2 - x1), b)
        steps:
          - title: Use the first pine to find a point on the line
            text: |
              Its predicted height is its actual height minus its residual.
              $$@{y1} - @{par(r1)} = @{p1}\ \text{ft}$$
          - title: Move along the line to the second diameter
            text: |
              The diameter is @{x2 - x1} inches greater, and each inch adds @{b} feet to the prediction.
              $$@{p1} + @{b}(@{x2 - x1}) = @{p2}\ \text{ft}$$
          - title: Compare the second pine with its prediction
            text: |
              It is @{y2 > p2 ? "taller" : "shorter"} than the line predicts.
              $$@{y2} - @{p2} = @{y2 - p2}\ \text{ft}$$
        takeaway: A data point and its residual locate a point on the line, and the slope gives all the rest.
  - id: least-squares-line
    title: The Least-Squares Line
    cards:
      - title: Slope and intercept in context
        text: |
          The **slope** is the change in the predicted response for each extra unit of $x$. It describes an average pattern, and it does not show cause. The **intercept** is the prediction at $x = 0$.

          Software lists the intercept as "Constant" and the slope beside the explanatory variable.

          | Term | Coef |
          |---|---|
          | Constant | 52 |
          | Hours | 4 |

          This says $\hat{y} = 52 + 4x$. Each extra hour of study goes with 4 more predicted points.
      - title: The line from five summaries
        text: |
          The **least-squares** line makes the sum of squared residuals as small as possible. It passes through the point of means $(\bar{x}, \bar{y})$, and
          $$b = r\,\frac{s_y}{s_x} \qquad a = \bar{y} - b\bar{x}$$
          With $r = 0.8$, $s_x = 2$ and $s_y = 10$, the slope is $0.8(10)/2 = 4$. If $\bar{x} = 5$ and $\bar{y} = 72$, the intercept is $72 - 4(5) = 52$. One standard deviation in $x$ moves the prediction by only $r$ standard deviations in $y$.
      - title: The share of variation explained
        text: |
          Without $x$, the best prediction is $\bar{y}$, and its squared errors add up to the total variation in $y$. The **coefficient of determination**, $r^2$, is the fraction of that total that the line removes.

          If the total is 500 and the squared residuals add to 180,
          $$r^2 = 1 - \frac{180}{500} = 0.64$$
          So 64% of the variation in $y$ is explained by its linear relationship with $x$. The correlation is 0.8 or −0.8, with the same sign as the slope.
    problems:
      - id: read-the-output
        title: Reading regression output
        skill: 5
        variants:
          - {a: 12.5, b: 1.8, R: 81}
          - {a: 9.4, b: 2.3, R: 49}
        prompt: |
          Software fits a line to predict the minutes needed to fill a warehouse order from the number of items in it.

          | Term | Coef |
          |---|---|
          | Constant | @{a} |
          | Items | @{b} |

          It also reports that R-sq is @{R}%. Match each quantity to its value.
        match:
          - left: Predicted minutes per extra item
            right: '@{b}'
            why: This is the slope, listed beside the explanatory variable.
          - left: Predicted minutes for one item
            right: '@{fix(a + b, 1)}'
            why: This is the intercept plus one slope.
          - left: Share of variation explained
            right: '@{R / 100}'
            why: This is R-sq, the coefficient of determination.
          - left: Correlation
            right: '@{fix(sqrt(R / 100), 2)}'
            why: This is the root of R-sq, positive because the slope is.
        steps:
          - title: Write the equation
            text: |
              The constant is the intercept, and the coefficient of Items is the slope: $\hat{y} = @{a} + @{b}x$.
          - title: Separate a change from a prediction
            text: |
              Each extra item adds @{b} minutes. A one-item order also includes the intercept, so it is predicted to take $@{a} + @{b} = @{fix(a + b, 1)}$ minutes.
          - title: Separate the two measures of fit
            text: |
              The line explains @{R}% of the variation in times. It slopes upward, so $r = \sqrt{@{R / 100}} = @{fix(sqrt(R / 100), 2)}$.
        takeaway: In regression output, the constant is the intercept and the variable's coefficient is the slope.
      - id: r-from-r-squared
        title: A correlation from a report
        skill: 6
        variants:
          - {a: 24.1, b: 6.2, U: 19}
          - {a: 21.7, b: 5.8, U: 28}
          - {a: 26.3, b: 6.6, U: 12}
        let:
          R: 1 - U / 100
        prompt: |
          For a set of weather stations, the least-squares line for mean July temperature, $y$ °C, against elevation, $x$ kilometers, is $\hat{y} = @{a} - @{b}x$. The line leaves @{U}% of the variation in temperature unexplained. What is the correlation between elevation and temperature?
        number:
          answer: -sqrt(R)
          decimals: 2
          slips:
            - value: sqrt(R)
              why: The line slopes downward, so the correlation is the negative root.
            - value: -sqrt(U / 100)
              why: That takes the root of the unexplained share. The square of the correlation is the explained share.
            - value: -R
              why: That is $r^2$ with a minus sign. Take the square root as well.
        verify: answer < 0 and near(1 - answer^2, U / 100)
        steps:
          - title: Find the share that is explained
            text: |
              The explained and unexplained shares make up the whole.
              $$r^2 = 1 - @{U / 100} = @{fix(R, 2)}$$
          - title: Take the square root
            text: |
              This gives the size of the correlation, but not its sign.
              $$\sqrt{@{fix(R, 2)}} \approx @{fix(sqrt(R), 2)}$$
          - title: Get the sign from the slope
            text: |
              The slope is $-@{b}$, so higher stations are cooler and $r \approx -@{fix(sqrt(R), 2)}$.
        takeaway: The coefficient of determination gives the size of the correlation, and the slope gives its sign.
      - id: meaning-of-r-squared
        title: Putting a correlation's square into words
        skill: 6
        variants:
          - {r: 0.70}
          - {r: 0.60}
        let:
          R: round(100 * r^2)
        prompt: |
          For a sample of homes, the correlation between floor area and yearly heating cost is @{r}. A least-squares line is used to predict cost from area. Which statement is correct?
        choice:
          right: The line accounts for @{R}% of the variation in heating cost
          wrong:
            - text: The line accounts for @{round(100 * r)}% of the variation in heating cost
              why: That uses the correlation itself. The share of variation explained is its square.
            - text: The line predicts the heating cost correctly for @{R}% of homes
              why: The value $r^2$ is not a success rate. The line may not hit any home's cost exactly.
            - text: Floor area accounts for @{R}% of a typical home's heating cost
              why: The value $r^2$ concerns how costs differ between homes, not the makeup of one home's bill.
        steps:
          - title: Choose the measure that is a share
            text: |
              A correlation is not a percent of anything, but its square is: $@{r}^2 = @{R / 100}$.
          - title: Say what it is a share of
            text: |
              The whole is the variation in the response, measured by the squared distances of the heating costs from their mean.
          - title: Describe both parts
            text: |
              Predicting from floor area removes @{R}% of that variation. The other @{100 - R}% stays in the residuals, due to things such as insulation and thermostat settings.
        takeaway: The square of the correlation is the share of the response's variation that the line explains.
      - id: meaning-of-slope
        title: Putting a slope into words
        skill: 5
        kind: chain
        variants:
          - {a: 48.6, b: 6.4, w: 500}
          - {a: 51.2, b: 7.5, w: 200}
        let:
          d: round(b * w / 1000, 2)
        prompt: |
          The output is from a regression of fuel economy, in miles per gallon (mpg), on weight, in thousands of pounds, for 40 car models.

          | Term | Coef | SE Coef |
          |---|---|---|
          | Constant | @{a} | 2.9 |
          | Weight | $-@{b}$ | 0.8 |

          One model in the data is @{w} pounds heavier than another. What does the line say about the heavier model?
        choice:
          right: Its predicted fuel economy is @{d} mpg lower
          wrong:
            - text: Its actual fuel economy must be @{d} mpg lower
              why: The slope compares predictions. Each model has its own residual, so the actual gap can be quite different.
            - text: Its predicted fuel economy is @{b} mpg lower
              why: That is the change for one whole unit of weight, which is 1,000 pounds.
            - text: Its predicted fuel economy is @{round(0.8 * w / 1000, 2)} mpg lower
              why: That uses 0.8 from the SE Coef column, which measures uncertainty. The slope is in the Coef column.
        steps:
          - title: Find the slope and its units
            text: |
              The coefficient of Weight is $-@{b}$, in mpg per thousand pounds.
          - title: Scale it to this difference
            text: |
              The extra @{w} pounds is @{w / 1000} of a unit. The intercept is in both predictions, so it cancels.
              $$-@{b}(@{w / 1000}) = -@{d}$$
          - title: Say what kind of claim that is
            text: |
              The line predicts @{d} mpg less for the heavier model. Real cars scatter around the line, so its actual economy could even be higher.
        takeaway: A slope is a change in the predicted response per unit of the explanatory variable, in the model's own units.
      - id: line-from-summaries
        title: A prediction from summary statistics
        skill: 5
        kind: chain
        variants:
          - {mx: 30, sx: 8, my: 52, sy: 6, r: -0.6, u: 42}
          - {mx: 25, sx: 10, my: 56, sy: 8, r: -0.7, u: 10}
          - {mx: 36, sx: 12, my: 48, sy: 6, r: -0.4, u: 48}
        let:
          b: round(r * sy / sx, 4)
        prompt: |
          The table summarizes weekly training distance and race time for the members of a running club. The relationship is linear, with correlation $@{r}$.

          | | Mean | SD |
          |---|---|---|
          | Training (km) | @{mx} | @{sx} |
          | Time (min) | @{my} | @{sy} |

          What race time does the least-squares line predict for a member who trains @{u} km a week?
        choice:
          show: '@{fix(it, 1)} minutes'
          right: {value: my + b * (u - mx)}
          wrong:
            - value: my - sy / sx * (u - mx)
              why: That moves as many standard deviations in time as in training, which assumes a correlation of −1.
            - value: my + r * (u - mx)
              why: That uses the correlation as the slope. It must be multiplied by the ratio of the standard deviations.
            - value: my + r * sx / sy * (u - mx)
              why: That turns the ratio upside down. The response's standard deviation goes on top.
        verify: best = argmin(f(k) = sy^2 - 2 * k * r * sx * sy + k^2 * sx^2, -5, 5); near(answer, my + best * (u - mx), 0.0001)
        steps:
          - title: Find the slope
            text: |
              Time is the response, so its standard deviation goes on top, giving minutes per kilometer.
              $$b = @{r} \cdot \frac{@{sy}}{@{sx}} = @{b}$$
          - title: Anchor the line at the means
            text: |
              The line passes through $(@{mx}, @{my})$.
              $$a = @{my} - (@{b})(@{mx}) = @{round(my - b * mx, 2)}$$
          - title: Predict for this runner
            text: |
              Put the training distance into the line.
              $$@{round(my - b * mx, 2)} - @{-b}(@{u}) = @{fix(my + b * (u - mx), 1)}\ \text{min}$$
          - title: Check with z-scores
            text: |
              The training has $z = @{(u - mx) / sx}$, so the predicted time should have $z = @{r}(@{(u - mx) / sx}) = @{round(r * (u - mx) / sx, 3)}$. That is @{fix(abs(b * (u - mx)), 1)} minutes @{u > mx ? "below" : "above"} the mean of @{my}, as found.
        takeaway: The least-squares line passes through the means with a slope of the correlation times the ratio of the spreads.
      - id: slope-from-sums
        title: A slope from two sums of squares
        skill: 6
        kind: chain
        variants:
          - {n: 26, sx: 4, sy: 10, E: 900}
          - {n: 21, sx: 3, sy: 15, E: 2880}
          - {n: 17, sx: 5, sy: 10, E: 304}
        let:
          T: (n - 1) * sy^2
          R: round(1 - E / T, 4)
          r: round(sqrt(R), 4)
        prompt: |
          Among @{n} used pianos, older ones tend to sell for less. The ages have standard deviation @{sx} years. The prices, in hundreds of dollars, have standard deviation @{sy}, and their squared deviations from the mean price add to @{commas(T)}. The squared residuals from the least-squares line of price on age add to @{commas(E)}. What is the slope of the line, in hundreds of dollars per year?
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: -r * sy / sx}
          wrong:
            - value: -R * sy / sx
              why: That puts $r^2$ in the slope formula. Take its square root first.
            - value: -sqrt(E / T) * sy / sx
              why: That treats the residuals' share as $r^2$. It is the share that the line does not explain.
            - value: -r * sx / sy
              why: That puts the standard deviation of age on top. Price is the response.
        verify: answer < 0 and near(answer^2 * (n - 1) * sx^2 + E, (n - 1) * sy^2)
        steps:
          - title: Find the share of variation explained
            text: |
              The line cuts the squared errors from @{commas(T)} to @{commas(E)}.
              $$r^2 = 1 - \frac{@{E}}{@{T}} = @{R}$$
          - title: Recover the correlation
            text: |
              Price falls with age, so take the negative root.
              $$r = -\sqrt{@{R}} = -@{r}$$
          - title: Give the correlation its units
            text: |
              Multiply by the spread of price over the spread of age.
              $$b = -@{r} \cdot \frac{@{sy}}{@{sx}} = @{fix(-r * sy / sx, 2)}$$
              The predicted price drops by @{money(100 * r * sy / sx, 0)} for each year of age.
        takeaway: Sums of squares give the size of the correlation, the context gives its sign, and the spreads turn it into a slope.
