skills:
  - Judge a correlation's sign and strength from a scatterplot
  - Find a least-squares line from summary statistics
  - Work with predicted values and residuals
  - Judge a fit from r-squared and a residual plot
  - Test a slope from software output
  - Interpret the coefficients of a multiple regression
lessons:
  - id: correlation-and-the-line
    title: Correlation and the Line
    cards:
      - title: Direction and tightness
        text: |
          The **correlation** $r$ runs from −1 to 1. Its sign says whether a scatterplot rises or falls, and its size says how tightly the points follow a straight line. A narrow band has a size near 0.9, a loose but visible tilt is near 0.4, and a cloud with no tilt is near 0. This plot has $r \approx 0.76$.

          What counts is the scatter compared with the whole rise or fall. So the same relationship gives a weaker correlation over a narrower range of $x$.
        figures:
          - alt: Ten points rise from left to right in a moderately wide band.
            plot: |
              x 0..11 "x" bare
              y 0..10 "y" bare
              axes height=110 nogrid
              scatter 1,2 2,4.5 3,2.5 4,6 5,3.5 6,6.5 7,4.5 8,7.5 9,5.5 10,7.5
      - title: The least-squares line
        text: |
          The line $\hat{y} = a + bx$ predicts $y$ from $x$. The **least-squares** line makes the squared vertical misses as small as possible in total. It passes through the point of means, and
          $$b = r\,\frac{s_y}{s_x} \qquad a = \bar{y} - b\bar{x}$$
          With $r = 0.5$, $s_x = 2$ and $s_y = 12$, the slope is $0.5(12)/2 = 3$. If $\bar{x} = 10$ and $\bar{y} = 50$, the intercept is $50 - 3(10) = 20$.
      - title: Predictions lean toward the mean
        text: |
          In z-scores, the least-squares line is simply
          $$\text{predicted } z_y = r \cdot z_x$$
          With $r = 0.5$, a father 2 standard deviations above the mean in height has a son predicted to be only 1 above. This is **regression to the mean**.

          It works in both directions. A son 2 standard deviations above the mean has a father predicted to be 1 above, not 4. So predicting $x$ from $y$ takes a new line, not the old one solved backward.
    problems:
      - id: estimate-the-correlation
        title: Estimating a correlation by eye
        skill: 1
        variants:
          - {ys: [9, 7, 6, 7.5, 4.5, 5.5, 3, 4, 1.5, 2.5], r: -0.9}
          - {ys: [3, 6.5, 1.5, 5, 7.5, 2.5, 6, 4, 8.5, 5.5], r: 0.4}
          - {ys: [2.5, 1.5, 4, 3, 5.5, 4, 7.5, 6, 6.5, 9], r: 0.9}
          - {ys: [7, 3.5, 8.5, 5, 2.5, 7.5, 4, 6, 1.5, 4.5], r: -0.4}
        let:
          tight: abs(r) > 0.5
          other: sign(r) * (1.3 - abs(r))
        prompt: |
          Which value is closest to the correlation of the points in the scatterplot?
        figures:
          - alt: Ten points have x values from 1 to 10. Their y values, in order, are @{ys}.
            plot: |
              x 0..11 "x" step=1
              y 0..10 "y" step=2
              scatter 1,@{ys[1]} 2,@{ys[2]} 3,@{ys[3]} 4,@{ys[4]} 5,@{ys[5]} 6,@{ys[6]} 7,@{ys[7]} 8,@{ys[8]} 9,@{ys[9]} 10,@{ys[10]}
        choice:
          show: '$@{fix(it, 1)}$'
          right: {value: r}
          wrong:
            - value: -r
              why: 'The strength is right, but the sign is not. From left to right, the points tend to @{r > 0 ? "rise" : "fall"}.'
            - value: other
              why: 'The direction is right, but that value describes @{tight ? "a loose cloud, and these points form a narrow band" : "a narrow band, and these points form a loose cloud"}.'
            - value: -other
              why: 'That describes a @{r > 0 ? "falling" : "rising"} pattern with much @{tight ? "more" : "less"} scatter than this one.'
        verify: u = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]; abs(answer - (u - 5.5) * (ys - mean(ys)) / (9 * std(u) * std(ys))) < 0.04
        steps:
          - title: Compare the left half with the right half
            text: |
              The five points on the left have a mean height of @{mean(ys[1:5])}, and the five on the right have @{mean(ys[6:10])}. The trend is @{r > 0 ? "upward, so the correlation is positive" : "downward, so the correlation is negative"}.
          - title: Compare the scatter with the trend
            text: |
              @{tight ? "The points stay within about 1.5 units of a line that changes by about 6 across the plot. The trend dominates, so the correlation is strong." : "The points stray by up to 3 units from a line that changes by less than 3 across the plot. The scatter dominates, so the correlation is fairly weak."} The closest value is $@{r}$.
        takeaway: Read the sign of a correlation from the tilt, and its size from the scatter around that tilt.
      - id: equation-from-summaries
        title: A line for rent and floor area
        skill: 2
        variants:
          - {mx: 60, sx: 15, my: 1400, sy: 300, r: 0.8}
          - {mx: 70, sx: 20, my: 1800, sy: 500, r: 0.6}
          - {mx: 50, sx: 12, my: 1100, sy: 240, r: 0.7}
        let:
          b: round(r * sy / sx, 6)
        prompt: |
          For a sample of apartments, floor area $x$ and monthly rent $y$ have a correlation of @{r}.

          | | Mean | SD |
          |---|---|---|
          | Area (m²) | @{mx} | @{sx} |
          | Rent (\$) | @{my} | @{sy} |

          Which is the least-squares line for predicting rent from area?
        choice:
          show: '$\hat{y} = @{it[1]} + @{it[2]}x$'
          right: {value: '[my - b * mx, b]'}
          wrong:
            - value: '[my, b]'
              why: That uses the mean rent as the intercept. The line reaches the mean rent at the mean area, not at an area of zero.
            - value: '[my - sy / sx * mx, sy / sx]'
              why: That leaves the correlation out of the slope, as if every point lay on the line.
            - value: '[my - r * mx, r]'
              why: That uses the correlation as the slope. It has no units until it is multiplied by the ratio of the spreads.
        verify: u = mx + sx * [-1, 0, 1]; v = my + sy * (r * [-1, 0, 1] + sqrt((1 - r^2) / 3) * [1, -2, 1]); fit = answer[1] + answer[2] * u; near(sum(fit), sum(v)) and near(fit * u, v * u)
        steps:
          - title: Turn the correlation into a slope
            text: |
              One standard deviation of area, @{sx} m², raises the predicted rent by @{r} of a standard deviation of rent. In dollars per square meter,
              $$b = @{r} \cdot \frac{@{sy}}{@{sx}} = @{b}$$
          - title: Make the line pass through the means
            text: |
              An apartment of average area is predicted to have the average rent, so $@{my} = a + @{b}(@{mx})$.
              $$a = @{my} - @{b * mx} = @{my - b * mx}$$
          - title: Write and read the equation
            text: |
              The line is $\hat{y} = @{my - b * mx} + @{b}x$. Each extra square meter goes with \$@{b} more in predicted rent.
        takeaway: Find the slope first, and then choose the intercept that sends the line through the point of means.
      - id: second-round
        title: Predicting a second round of golf
        skill: 2
        variants:
          - {m: 72, s: 3, r: 0.3, v: 66}
          - {m: 74, s: 4, r: 0.4, v: 82}
          - {m: 73, s: 2.5, r: 0.2, v: 68}
        let:
          z: (v - m) / s
          P: round(m + r * (v - m), 6)
        prompt: |
          In a golf tournament, the scores in each of two rounds have mean @{m} and standard deviation @{s}. The correlation between players' two scores is @{r}. What second-round score does the least-squares line predict for a player who shot @{v} in the first round?
        number:
          answer: P
          slips:
            - value: v
              why: Repeating the first score would be the prediction only if the correlation were 1.
            - value: v + r * (m - v)
              why: That removes @{pct(r)} of the gap from the mean. The correlation is the share of the gap that is kept.
        verify: near(answer, m + (v - m) * argmin(f(k) = 1 - 2 * k * r + k^2, -2, 2), 0.00001)
        steps:
          - title: Standardize the first score
            text: |
              Measure it from the mean of the field.
              $$z = \frac{@{v} - @{m}}{@{s}} = @{z}$$
          - title: Shrink it by the correlation
            text: |
              Much of an extreme round is luck that will not repeat, so the predicted z-score is only $@{r}(@{z}) = @{round(r * z, 6)}$.
          - title: Convert back to strokes
            text: |
              The second round has the same mean and spread.
              $$@{m} @{signed(round(r * z, 6))}(@{s}) = @{P}$$
        takeaway: The weaker the correlation, the closer to the mean a prediction stays.
      - id: only-those-hired
        title: A correlation among the top scorers
        skill: 1
        kind: chain
        prompt: |
          The plot shows an aptitude score and a later job rating for 14 trainees. The correlation is above 0.9. Suppose that the firm had hired only the six who scored over 70, to the right of the dashed line. What correlation would it have found among them?
        figures:
          - alt: Eight points rise from a score of 12 and a rating of 18 to a score of 64 and a rating of 66. The six scores over 70 are 72, 76, 80, 85, 90 and 95, with ratings of 78, 66, 84, 70, 82 and 74.
            plot: |
              x 0..100 "Aptitude score" step=20
              y 0..100 "Job rating" step=20
              scatter 12,18 20,32 27,24 35,44 42,38 50,56 57,50 64,66 72,78 76,66 80,84 85,70 90,82 95,74
              vline 70
        choice:
          right: About 0.1, since little trend is left beside the scatter
          wrong:
            - text: About 0.9, since they are part of the same pattern
              why: A correlation belongs to a whole set of points. Most of this one comes from the contrast between low and high scorers.
            - text: About 1.0, since all six are high on both variables
              why: Correlation is measured from the group's own means, so being high on both adds nothing.
            - text: About 0.4, since only 6 of the 14 points are kept
              why: A correlation does not scale with the number of points. Six spread along the whole band would still give about 0.9.
        steps:
          - title: See where the strong correlation comes from
            text: |
              Across all the trainees, ratings climb by about 60 points, while single points stray from the trend by only about 10.
          - title: Cover everything left of the dashed line
            text: |
              The remaining ratings go 78, 66, 84, 70, 82 and 74. They scatter as much as before, but show almost no climb.
          - title: Judge those six points alone
            text: |
              A cloud with hardly any tilt has a correlation near zero, here 0.1. The firm might wrongly decide that the score is useless, because it never sees how the low scorers would have done.
        takeaway: Restricting the range of one variable usually weakens a correlation.
      - id: predict-in-reverse
        title: Predicting in the other direction
        skill: 2
        kind: chain
        variants:
          - {mx: 10, sx: 3, my: 70, sy: 10, b: 2, v: 80}
          - {mx: 8, sx: 2, my: 65, sy: 10, b: 2.5, v: 85}
          - {mx: 12, sx: 3, my: 68, sy: 12, b: 3.2, v: 50}
        let:
          r: round(b * sx / sy, 6)
          z: (v - my) / sy
          P: round(mx + r * z * sx, 6)
        prompt: |
          In a class, the least-squares line for predicting exam score from hours of study is $\hat{y} = @{round(my - b * mx, 4)} + @{b}x$.

          | | Mean | SD |
          |---|---|---|
          | Hours | @{mx} | @{sx} |
          | Score | @{my} | @{sy} |

          What does the least-squares line for predicting **hours from score** give for a student who scored @{v}?
        number:
          answer: P
          decimals: 1
          unit: hours
          slips:
            - value: mx + (v - my) / b
              why: That solves the given line for $x$. It was fitted to make errors in score small, and errors in hours need a different line.
            - value: mx + z * sx
              why: That gives the hours the same z-score as the exam score, which would need a correlation of 1.
        verify: c = b * sx / sy; u = sx * [-1, 0, 1]; w = b * u + sy * sqrt((1 - c^2) / 3) * [1, -2, 1]; near(answer, mx + (v - my) * argmin(f(k) = sum((u - k * w) .^ 2), -3, 3), 0.0001)
        steps:
          - title: Recover what the two lines share
            text: |
              The correlation is the same in both directions. Solve $b = r s_y/s_x$ for it.
              $$r = @{b} \cdot \frac{@{sx}}{@{sy}} = @{r}$$
          - title: Standardize the known value
            text: |
              The score is now the predictor.
              $$z = \frac{@{v} - @{my}}{@{sy}} = @{z}$$
          - title: Shrink toward the mean and convert to hours
            text: |
              The predicted z-score for hours is $@{r}(@{z}) = @{round(r * z, 6)}$.
              $$@{mx} @{signed(round(r * z, 6))} \times @{sx} = @{fix(P, 1)}\ \text{hours}$$
        takeaway: Each direction of prediction has its own line, and both lean toward the mean.
  - id: residuals-and-fit
    title: Residuals and Fit
    cards:
      - title: What the line misses
        text: |
          Putting an $x$ into the line gives a **predicted value** $\hat{y}$. The **residual** is what is left over.
          $$\text{residual} = y - \hat{y}$$
          The line $\hat{y} = 4 + 2x$ predicts 14 at $x = 5$. An actual value of 11 has a residual of −3, so it lies below the line.

          A least-squares line balances its misses: the residuals of the data that it was fitted to always add to zero.
      - title: The share of variation explained
        text: |
          Without a line, you would predict $\bar{y}$ every time. The squared misses from doing so add to the **total sum of squares**, SST. The squared residuals from the line add to a smaller amount, SSE.
          $$r^2 = 1 - \frac{\text{SSE}}{\text{SST}}$$
          If SST is 200 and SSE is 50, then $r^2 = 0.75$, and the line accounts for 75% of the variation in $y$. This number is also the square of the correlation.
      - title: Look at the residuals too
        text: |
          A high $r^2$ does not show that a line is the right shape. Plot the residuals against $x$.

          An even, patternless band supports the line. A **fan** means that predictions are less precise at one end. A lone distant point is an **outlier** to check. A **curve**, as here, means that the line is wrong in a regular way: these residuals are positive in the middle, so it predicts too low there, and too high at the ends.
        figures:
          - alt: Residuals form an arch, negative at both ends and positive in the middle.
            plot: |
              x 0..8 "x" bare
              y -6..6 "Residual" step=3
              axes height=110
              scatter 1,-5 2,0.3 3,2.6 4,4.2 5,3.1 6,-0.4 7,-4.8
    problems:
      - id: heating-residual
        title: How far off a gas forecast was
        skill: 3
        variants:
          - {a: 92, b: 4.5, u: 8, y: 61}
          - {a: 80, b: 3.5, u: 12, y: 31}
          - {a: 105, b: 5.5, u: 6, y: 69.5}
        let:
          p: a - b * u
        prompt: |
          A home's daily gas use, $y$ kWh, is predicted from the outdoor temperature, $x$ °C, by $\hat{y} = @{a} - @{b}x$. On a day at @{u} °C, the home used @{y} kWh. What is that day's residual, with its sign?
        number:
          answer: y - p
          unit: kWh
          slips:
            - value: p - y
              why: That is predicted minus actual. A residual starts from the actual value.
            - value: p
              why: That is the prediction. The residual is how far the actual use was from it.
        verify: near((a - (y - answer)) / b, u)
        steps:
          - title: Find what the line expected
            text: |
              Put the day's temperature into the equation.
              $$\hat{y} = @{a} - @{b}(@{u}) = @{p}\ \text{kWh}$$
          - title: Take the prediction from the actual value
            text: |
              The residual is the part that temperature does not account for.
              $$@{y} - @{p} = @{y - p}\ \text{kWh}$$
          - title: Read the sign
            text: |
              The home used @{y > p ? "more" : "less"} gas than predicted, so this day lies @{y > p ? "above" : "below"} the line.
        takeaway: A residual is actual minus predicted, so it is positive for a point above the line.
      - id: three-residual-plots
        title: Diagnosing three fits
        skill: 4
        prompt: |
          Lines were fitted to three sets of data, and the residuals were plotted against $x$. Match each plot to what it shows.
        figures:
          - alt: In plot P, the residuals lie close to zero on the left and spread ever farther above and below zero toward the right.
            plot: |
              x 0..13 "Plot P" bare
              y -6..6 "Residual" step=3
              axes height=90
              scatter 1,0.3 2,-0.5 3,-0.8 4,1.2 5,1.5 6,-2 7,2.4 8,-3 9,-3.4 10,4.2 11,5 12,-4.9
          - alt: In plot Q, the residuals scatter between about −3 and 3 all the way across.
            plot: |
              x 0..13 "Plot Q" bare
              y -6..6 "Residual" step=3
              axes height=90
              scatter 1,1.8 2,-2.4 3,0.5 4,2.6 5,-1.2 6,-2.7 7,1.4 8,-0.4 9,2.3 10,-2.2 11,-1 12,1.3
          - alt: In plot R, the residuals start near 5, fall to about −3 in the middle and climb back to about 5.
            plot: |
              x 0..13 "Plot R" bare
              y -6..6 "Residual" step=3
              axes height=90
              scatter 1,4.8 2,1.8 3,0.5 4,-1.8 5,-2.1 6,-3.3 7,-2.6 8,-2.8 9,-1 10,-0.3 11,2.4 12,4.4
        match:
          - left: Plot P
            right: Precision falls as $x$ grows
            why: The residuals stay centered on zero, but they fan out.
          - left: Plot Q
            right: A line with even scatter fits
            why: The band has the same center and width all the way across.
          - left: Plot R
            right: The relationship is curved
            why: The line is too low at both ends and too high in the middle.
        steps:
          - title: Follow the center of each band
            text: |
              In P and Q, the residuals stay balanced around zero. In R they dip and rise again, so the data bend around the line.
          - title: Follow the width of the other two
            text: |
              Q keeps the same width. P widens from under 1 to about 5 on each side, so its predictions are much less precise on the right.
        takeaway: In a residual plot, a moving center signals a curve and a changing width signals uneven precision.
      - id: high-r-squared-curve
        title: A good score with a pattern left over
        skill: 4
        kind: chain
        prompt: |
          A line for predicting a car's braking distance from its speed has $r^2 = 0.97$. Its residual plot is shown. If the pattern continues, what should be expected of the line's prediction at 90 mph?
        figures:
          - alt: At 20, 30, 40, 50, 60, 70 and 80 mph, the residuals are 25, 0, −15, −20, −15, 0 and 25 feet.
            plot: |
              x 10..90 "Speed (mph)" step=10
              y -30..30 "Residual (ft)" step=10
              scatter 20,25 30,0 40,-15 50,-20 60,-15 70,0 80,25
        choice:
          right: It will be too short, by more than 25 feet
          wrong:
            - text: It will be too long, by more than 25 feet
              why: A positive residual means that the actual distance exceeds the prediction, so the prediction is too short.
            - text: It will be within 3% of the actual distance
              why: The 3% is the share of squared variation left in the fitted data. It is no limit on any one error.
            - text: It is as likely to be too long as too short
              why: The residuals add to zero over all the data, but at a given speed the curve makes their sign predictable.
        steps:
          - title: Look for a pattern in the misses
            text: |
              The residuals form a U, so braking distance curves upward. The high $r^2$ says only that the bend is small next to the overall rise.
          - title: Carry the pattern past the data
            text: |
              At 60, 70 and 80 mph the residuals are −15, 0 and 25 feet. They are climbing ever faster, so at 90 mph the residual should be well above 25 feet.
          - title: Translate the sign
            text: |
              A residual is actual minus predicted. The car will need much more room than the line says.
        takeaway: A high r-squared cannot vouch for a line whose residuals follow a curve.
      - id: r-squared-from-data
        title: The variation that a line explains
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 3, ys: [6, 7, 10, 15]}
          - {a: 10, b: 4, ys: [13, 21, 19, 27]}
          - {a: 5, b: 2, ys: [5, 11, 13, 11]}
        let:
          fit: a + b * [1, 2, 3, 4]
          R: sum((ys - fit) .^ 2)
          T: sum((ys - mean(ys)) .^ 2)
        prompt: |
          The table shows a new shop's orders in its first four weeks. The least-squares line is $\hat{y} = @{a} + @{b}x$.

          | Week, $x$ | Orders, $y$ |
          |---|---|
          | 1 | @{ys[1]} |
          | 2 | @{ys[2]} |
          | 3 | @{ys[3]} |
          | 4 | @{ys[4]} |

          What is $r^2$, as a decimal?
        number:
          answer: 1 - R / T
          decimals: 2
          slips:
            - value: R / T
              why: That is the share of the variation that is left in the residuals.
            - value: sqrt(1 - R / T)
              why: That is the correlation. The share of variation explained is its square.
        verify: u = [1, 2, 3, 4]; near(answer, ((u - 2.5) * ys / (3 * std(u) * std(ys)))^2)
        steps:
          - title: Measure the misses without the line
            text: |
              The mean is @{mean(ys)} orders, and the deviations from it are @{ys - mean(ys)}. Their squares add to $\text{SST} = @{T}$.
          - title: Measure the misses with the line
            text: |
              It predicts @{fit}, so the residuals are @{ys - fit}. Their squares add to $\text{SSE} = @{R}$.
          - title: Find the share that the line removes
            text: |
              Of the original @{T}, only @{R} remains unexplained.
              $$r^2 = 1 - \frac{@{R}}{@{T}} \approx @{fix(1 - R / T, 2)}$$
        takeaway: The value of r-squared compares the line's squared misses with those from always guessing the mean.
      - id: lost-observation
        title: Recovering a lost measurement
        skill: 3
        kind: chain
        variants:
          - {a: 10, b: 3, ys: [14, 14, 19, 24]}
          - {a: 20, b: 4, ys: [26, 27, 30, 42]}
          - {a: 8, b: 5, ys: [14, 19, 21, 36]}
        let:
          fit: a + b * [1, 2, 3, 5]
          S: sum(ys - fit)
          p: a + 4 * b
        prompt: |
          Five plots got different doses of fertilizer. The least-squares line for all five is $\hat{y} = @{a} + @{b}x$, but one yield has since been lost.

          | Dose, $x$ | Yield, $y$ (kg) |
          |---|---|
          | 1 | @{ys[1]} |
          | 2 | @{ys[2]} |
          | 3 | @{ys[3]} |
          | 4 | ? |
          | 5 | @{ys[4]} |

          What was the lost yield?
        number:
          answer: p - S
          unit: kg
          slips:
            - value: p
              why: That is the prediction at a dose of 4. A point on the line there would leave the residuals unbalanced.
            - value: p + S
              why: That gives the lost plot the same residual as the total of the others. It needs the opposite sign to cancel them.
        verify: all = [ys[1], ys[2], ys[3], answer, ys[4]]; near([-2, -1, 0, 1, 2] * all / 10, b)
        steps:
          - title: Find the residuals that can be found
            text: |
              At doses of 1, 2, 3 and 5, the line predicts @{fit} kg. Actual minus predicted gives @{ys - fit}.
          - title: Use the balance of a least-squares line
            text: |
              All five residuals must add to zero. These four add to $@{S}$, so the lost plot's residual is $@{-S}$.
          - title: Add that residual to the prediction
            text: |
              At a dose of 4, the line gives $@{a} + @{b}(4) = @{p}$ kg.
              $$y = @{p} @{signed(-S)} = @{p - S}\ \text{kg}$$
        takeaway: Least-squares residuals add to zero, so any one of them is fixed by the rest.
  - id: slopes-and-several-predictors
    title: Testing Slopes and Adding Predictors
    cards:
      - title: A slope is an estimate
        text: |
          A sample's slope $b$ estimates the population's slope $\beta$. Software prints it beside the predictor's name, with its standard error (SE).

          | Term | Coef | SE |
          |---|---|---|
          | Intercept | 12.0 | 5.0 |
          | Age | 1.5 | 0.5 |

          To test a null value $\beta_0$, use
          $$t = \frac{b - \beta_0}{\text{SE}}$$
          With one predictor, it has $n - 2$ degrees of freedom. Software tests $\beta_0 = 0$, meaning no linear relationship, which here gives $t = 3$. The test assumes independent points with even, roughly normal scatter around a line.
      - title: Holding the others fixed
        text: |
          A **multiple regression** has several predictors. Each coefficient is the change in the prediction for one more unit of its variable, **with the other predictors held fixed**. A yes-or-no predictor is coded 1 or 0.

          Suppose that a taxi fare in dollars is predicted by $3 + 2m + 0.5w$, for $m$ miles and $w$ minutes of waiting. A trip with 3 more miles and 4 fewer minutes of waiting has a predicted fare that is higher by $2(3) - 0.5(4) = 4$ dollars.
      - title: A coefficient depends on its company
        text: |
          If a predictor is left out, the ones that move with it pick up its effect. Suppose that fares follow $3 + 2m + 0.5w$, and each extra mile comes with 2 more minutes of waiting on average. A line that uses miles alone then has a slope of
          $$2 + 0.5(2) = 3$$
          Neither 2 nor 3 is wrong, since they answer different questions. In observational data, other predictors may always be missing, so a coefficient need not be a causal effect.
    problems:
      - id: slope-statistic
        title: A statistic from regression output
        skill: 5
        variants:
          - {n: 22, a: 48.0, sa: 6.0, b: -1.80, sb: 0.75, c: 2.086}
          - {n: 14, a: 55.0, sa: 11.0, b: -1.20, sb: 0.80, c: 2.179}
          - {n: 30, a: 63.0, sa: 7.0, b: -2.10, sb: 0.60, c: 2.048}
        prompt: |
          A food truck regresses its daily sales of a dish on the price charged, using @{n} days.

          | Term | Coef | SE |
          |---|---|---|
          | Intercept | @{a} | @{sa} |
          | Price | $@{b}$ | @{sb} |

          Which are the statistic and degrees of freedom for testing that there is no linear relationship between price and sales?
        choice:
          show: '$t = @{fix(it[1], 2)}$, with @{it[2]} df'
          right: {value: '[b / sb, n - 2]'}
          wrong:
            - value: '[a / sa, n - 2]'
              why: That tests the intercept, which is the predicted sales at a price of zero. The relationship is in the slope.
            - value: '[b / sb, n - 1]'
              why: That is the df for a single mean. A line estimates two numbers, an intercept and a slope.
            - value: '[b / sb * sqrt(n), n - 1]'
              why: That treats this as a one-sample test and divides the SE by $\sqrt{n}$. A standard error already allows for the sample size.
        verify: near(answer[1] * sb, b) and answer[2] + 2 == n
        steps:
          - title: Turn the question into a null hypothesis
            text: |
              With no linear relationship, the true slope is zero. The slope is in the Price row.
          - title: Measure the slope in standard errors
            text: |
              The SE column says how much the slope would vary between samples.
              $$t = \frac{@{b} - 0}{@{sb}} = @{fix(b / sb, 2)}$$
          - title: Count the degrees of freedom
            text: |
              Fitting an intercept and a slope leaves $@{n} - 2 = @{n - 2}$. The two-sided 0.05 critical value is then @{c}, so this slope is @{abs(b / sb) > c ? "significant" : "not significant"}.
        takeaway: To test for a linear relationship, divide the slope by its standard error and use two fewer degrees of freedom than points.
      - id: meaning-of-a-coefficient
        title: One coefficient among two
        skill: 6
        variants:
          - {a: 28000, b: 900, c: 70}
          - {a: 34000, b: 1200, c: 90}
        prompt: |
          A model for the price of a used car, in dollars, is
          $$\hat{y} = @{commas(a)} - @{b}x_1 - @{c}x_2$$
          Here $x_1$ is age in years and $x_2$ is mileage in thousands of miles. Older cars in the data tend to have higher mileage. Which comparison has a predicted price gap of \$@{commas(b)}?
        choice:
          right: Two cars a year apart in age, with equal mileage
          wrong:
            - text: Two cars a year apart, each with typical mileage for its age
              why: The older car would also have more miles, so the mileage term would widen the gap.
            - text: Two cars a year apart in age, whatever their mileages
              why: The prediction depends on mileage too, and that term cancels only when the mileages match.
            - text: Two cars of equal age, 1,000 miles apart in mileage
              why: That changes $x_2$ by one unit, which moves the prediction by \$@{c}.
        steps:
          - title: Find the variable that the number multiplies
            text: |
              The @{b} goes with $x_1$, so its unit is dollars per year of age.
          - title: Subtract the predictions for two cars
            text: |
              The intercept cancels. The older car is lower by \$@{commas(b)} for each extra year, and by \$@{c} more for each extra thousand miles.
          - title: See when only the age term is left
            text: |
              The mileage term drops out only if the mileages are equal. With 10,000 more miles as well, the gap would be $@{b} + @{c}(10) = @{b + 10 * c}$ dollars.
        takeaway: A multiple regression coefficient compares cases that are alike in all the other predictors.
      - id: compare-two-hotels
        title: A predicted gap between two hotels
        skill: 6
        variants:
          - {a: 60, s: 35, k: 6, p: 18, ds: 1, dk: 4}
          - {a: 45, s: 40, k: 8, p: 22, ds: 2, dk: 3}
          - {a: 70, s: 30, k: 5, p: 12, ds: 1, dk: 2}
        let:
          D: s * ds - k * dk - p
        prompt: |
          A regression predicts a hotel's nightly rate in dollars. Distance is in miles from downtown, and Pool is 1 for a hotel with a pool and 0 otherwise.

          | Term | Coef |
          |---|---|
          | Intercept | @{a} |
          | Stars | @{s} |
          | Distance | $-@{k}$ |
          | Pool | @{p} |

          Hotel A has @{plural(ds, "more star")} than hotel B and is @{dk} miles farther out. Only B has a pool. What is A's predicted rate minus B's?
        number:
          answer: D
          unit: $
          slips:
            - value: D + 2 * p
              why: That credits the pool to A. It is B that has one, so A minus B is −1 for that variable.
            - value: D + a
              why: That includes the intercept, which is in both predictions and cancels.
            - value: D + 2 * k * dk
              why: That makes distance raise the rate, but its coefficient is negative.
        verify: rate(u, v, w) = a + s * u - k * v + p * w; near(answer, rate(2 + ds, 1 + dk, 0) - rate(2, 1, 1))
        steps:
          - title: List how the hotels differ
            text: |
              Taking A minus B, the differences are @{ds} in Stars, @{dk} in Distance and −1 in Pool. The intercept is the same for both, so it cancels.
          - title: Price each difference separately
            text: |
              Each coefficient is dollars per unit of its own variable. Stars add \$@{s * ds}, distance takes off $@{k} \times @{dk} = @{k * dk}$ dollars, and lacking a pool takes off \$@{p}.
          - title: Combine the three parts
            text: |
              The model adds its terms, so the differences add too.
              $$@{s * ds} - @{k * dk} - @{p} = @{D}$$
              Hotel A is predicted to cost \$@{abs(D)} @{D > 0 ? "more" : "less"} than B.
        takeaway: A gap between two predictions is the sum of each coefficient times the gap in its variable.
      - id: slope-of-one
        title: Checking a sensor against a standard
        skill: 5
        kind: chain
        variants:
          - {a: 0.60, sa: 0.50, b: 0.940, sb: 0.020}
          - {a: 0.90, sa: 0.40, b: 1.040, sb: 0.025}
          - {a: 0.30, sa: 0.60, b: 1.100, sb: 0.040}
        let:
          t: (b - 1) / sb
          yes: 'abs(t) > 2.101 ? 1 : 0'
        prompt: |
          A sensor's readings are regressed on the true temperatures of 20 water baths, both in °C.

          | Term | Coef | SE | $t$ |
          |---|---|---|---|
          | Intercept | @{a} | @{sa} | @{fix(a / sa, 2)} |
          | True temp | @{b} | @{sb} | @{fix(b / sb, 2)} |

          The null hypothesis is that the reading rises by exactly one degree for each true degree. The two-sided 0.05 critical value is 2.101. What are the statistic and the decision?
        choice:
          show: '$t = @{fix(it[1], 2)}$, so @{it[2] == 1 ? "reject" : "fail to reject"} $H_0$'
          right: {value: '[t, yes]'}
          wrong:
            - value: '[b / sb, 1]'
              why: The printed statistic tests a slope of 0. It shows only that the sensor responds to temperature.
            - value: '[a / sa, a / sa > 2.101 ? 1 : 0]'
              why: That tests whether the sensor reads zero at a true 0 °C. The rise per degree is the slope.
            - value: '[b - 1, 0]'
              why: That is the slope's distance from 1. Whether it is large depends on the standard error.
        verify: near(b - answer[1] * sb, 1) and (answer[2] == 0) == (b - 2.101 * sb < 1 and b + 2.101 * sb > 1)
        steps:
          - title: State the null value of the slope
            text: |
              One degree of reading per true degree means $\beta = 1$. The printed $t$ column tests zero, so it cannot be used.
          - title: Measure the slope from that value
            text: |
              The standard error is the same whatever the null value.
              $$t = \frac{@{b} - 1}{@{sb}} = @{fix(t, 2)}$$
          - title: Compare its size with the critical value
            text: |
              @{yes == 1 ? "Its size exceeds 2.101, so there is convincing evidence that the slope is not 1." : "Its size is under 2.101, so a true slope of 1 remains plausible."} The 95% interval for the slope agrees, since it runs from @{fix(b - 2.101 * sb, 3)} to @{fix(b + 2.101 * sb, 3)}.
        takeaway: Software tests a slope against zero, so any other null value needs a statistic of your own.
      - id: sign-that-flips
        title: A coefficient when a predictor is dropped
        skill: 6
        kind: chain
        variants:
          - {a: 60, p: 0.15, q: 8, g: 400}
          - {a: 85, p: 0.20, q: 12, g: 350}
          - {a: 40, p: 0.12, q: 5, g: 450}
        let:
          S: round(p * g - q, 6)
        prompt: |
          For a set of homes, least squares gives this model for price, in thousands of dollars.
          $$\hat{y} = @{a} + @{p}x_1 - @{q}x_2$$
          Here $x_1$ is floor area in square feet and $x_2$ is the number of bedrooms. In the same data, the least-squares line of area on bedrooms rises by @{g} square feet per bedroom. If price is regressed on bedrooms **alone**, what is the slope, in thousands of dollars per bedroom?
        number:
          answer: S
          slips:
            - value: -q
              why: That compares homes of equal area. With area left out of the model, it is no longer held fixed.
            - value: p * g
              why: That prices the extra area but leaves out the bedroom term itself.
        verify: beds = [2, 3, 4]; area = 500 + g * beds + 90 * [1, -2, 1]; price = a + p * area - q * beds; near(answer, (beds - 3) * price / 2)
        steps:
          - title: Read the bedroom coefficient as it stands
            text: |
              Among homes of the same area, one more bedroom goes with a price that is @{q} thousand dollars lower. The same space is cut into smaller rooms.
          - title: Add what usually comes with a bedroom
            text: |
              When area is free to vary, an extra bedroom brings @{g} more square feet on average. In thousands of dollars, these add
              $$@{p}(@{g}) = @{round(p * g, 6)}$$
          - title: Combine the two paths
            text: |
              A line on bedrooms alone credits them with both parts.
              $$@{round(p * g, 6)} - @{q} = @{S}$$
              The slope is now positive, from the very same homes.
        takeaway: A coefficient can change size, and even sign, when a related predictor enters or leaves the model.
