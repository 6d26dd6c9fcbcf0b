skills:
  - Get predictions and residuals from a linear model
  - Score a fit with mean squared error and R-squared
  - Fit a least-squares line by hand
  - Update regression weights by one step of gradient descent
  - Read the coefficients of a model with several features
  - Use a residual plot to choose polynomial or interaction terms
lessons:
  - id: predictions-and-errors
    title: Predictions and Errors
    cards:
      - title: A residual is what the model missed
        text: |
          A linear model multiplies each feature by a weight and adds an intercept.
          $$\hat y = b + w_1 x_1 + w_2 x_2$$
          The **residual** is actual minus predicted, $r = y - \hat y$. On a plot it is the vertical gap to the line, positive for a point above it.

          The line $\hat y = 1 + x$ predicts 4 at $x = 3$. The actual value is 7, so $r = 7 - 4 = 3$.
        figures:
          - alt: The point (3, 7) lies 3 units directly above the line, which passes through (3, 4).
            plot: |
              x 0..5 "x" step=1
              y 0..8 "y" step=2
              axes height=130
              fn 1 + x
              line 3,4 3,7 dashed orange
              point 3,7
              text 2.5,5.4 "r = 3"
      - title: Mean squared error
        text: |
          Squaring residuals stops them from canceling, and makes large misses count most. Their total is the **sum of squared errors**, SSE, and their average over $n$ points is the **mean squared error**.
          $$\text{MSE} = \frac{1}{n}\sum (y - \hat y)^2$$
          Residuals of 1 and −7 give $(1 + 49)/2 = 25$. Its square root, the **RMSE**, is 5 and has the target's own unit.
      - title: R-squared compares with the mean
        text: |
          Always predicting the mean $\bar y$ of the targets leaves a total squared error of $\text{SST} = \sum (y - \bar y)^2$. The fraction of it that a model removes is
          $$R^2 = 1 - \frac{\text{SSE}}{\text{SST}}$$
          With an SSE of 30 and an SST of 120, $R^2 = 1 - 30/120 = 0.75$. A perfect fit scores 1, the mean scores 0, and anything worse is negative. SST divided by $n$ is the variance of the targets.
    problems:
      - id: delivery-residual
        title: The miss on one delivery
        skill: 1
        variants:
          - {d: 6, s: 3, y: 32}
          - {d: 10, s: 2, y: 47}
          - {d: 4, s: 5, y: 29}
        let:
          p: 8 + 2.5 * d + 4 * s
        prompt: |
          A model predicts delivery time in minutes from the distance $d$ in kilometers and the number of stops $s$.
          $$\hat y = 8 + 2.5d + 4s$$
          A trip of @{d} km with @{s} stops took @{y} minutes. What is its residual, $y - \hat y$?
        number:
          answer: y - p
          unit: min
          slips:
            - value: p - y
              why: That is predicted minus actual. A residual starts from the actual value.
            - value: y - p + 8
              why: That leaves the intercept of 8 minutes out of the prediction.
        verify: near(dot([8, 2.5, 4], [1, d, s]) + answer, y)
        steps:
          - title: Weight each feature
            text: |
              The distance contributes $2.5 \times @{d} = @{2.5 * d}$ minutes, and the stops contribute $4 \times @{s} = @{4 * s}$.
          - title: Add the intercept
            text: |
              Every trip gets the same 8 minutes on top.
              $$\hat y = 8 + @{2.5 * d} + @{4 * s} = @{p}\ \text{min}$$
          - title: Compare with what happened
            text: |
              The trip was @{y < p ? "quicker" : "slower"} than predicted, so the residual is @{y < p ? "negative" : "positive"}.
              $$r = @{y} - @{p} = @{y - p}\ \text{min}$$
        takeaway: A positive residual means that the model guessed too low, and a negative one too high.
      - id: rank-residuals
        title: Ranking points around a line
        skill: 1
        prompt: |
          The plot shows four points and the model $\hat y = 2 + x$. Order the points by their residual $y - \hat y$, from most negative to most positive.
        figures:
          - alt: The line y = 2 + x, with points P at (1, 6), Q at (3, 4), R at (6, 9) and S at (8, 7).
            plot: |
              x 0..9 "x" step=1
              y 2..11 "y" step=1
              axes height=200
              fn 2 + x
              point 1,6 "P" above
              point 3,4 "Q" right
              point 6,9 "R" above
              point 8,7 "S" below
        order:
          - text: Point S
            why: It lies 3 below the line, the largest overprediction.
          - text: Point Q
            why: It is the lowest point on the plot, but only 1 below the line.
          - text: Point R
            why: It is the highest point on the plot, but only 1 above the line.
          - text: Point P
            why: It lies 3 above the line, the largest underprediction.
        steps:
          - title: Find the line's height at each point
            text: |
              P, Q, R and S have $x$ values of 1, 3, 6 and 8, where the model predicts 3, 5, 8 and 10.
          - title: Subtract each prediction from the actual value
            text: |
              The sign records which side of the line a point is on.
              $$\begin{aligned} r_P &= 6 - 3 = 3 \\ r_Q &= 4 - 5 = -1 \\ r_R &= 9 - 8 = 1 \\ r_S &= 7 - 10 = -3 \end{aligned}$$
          - title: Sort with the signs kept
            text: |
              Since $-3 < -1 < 1 < 3$, the order is S, Q, R, P.
        takeaway: A residual is a point's height measured from the line, not from the axis.
      - id: mse-from-plot
        title: Average squared miss of a line
        skill: 2
        kind: chain
        variants:
          - {ys: [4, 3, 7, 10]}
          - {ys: [1, 6, 10, 9]}
          - {ys: [5, 4, 9, 8]}
        let:
          r: ys - [3, 5, 7, 9]
          S: sum(r .^ 2)
        prompt: |
          The plot shows the model $\hat y = 1 + 2x$ and four points with whole-number coordinates. What is the model's mean squared error on these points?
        figures:
          - alt: The line y = 1 + 2x, with points at (1, @{ys[1]}), (2, @{ys[2]}), (3, @{ys[3]}) and (4, @{ys[4]}).
            plot: |
              x 0..5 "x" step=1
              y 0..11 "y" step=1
              axes height=220
              fn 1 + 2*x
              scatter 1,@{ys[1]} 2,@{ys[2]} 3,@{ys[3]} 4,@{ys[4]} orange
        number:
          answer: S / 4
          slips:
            - value: S
              why: That is the sum of the squared residuals. The mean divides it among the 4 points.
            - value: sum(abs(r)) / 4
              why: That averages the sizes of the residuals without squaring them, which is the mean absolute error.
        verify: p = 1 + 2 * [1, 2, 3, 4]; near(4 * answer, dot(ys, ys) - 2 * dot(ys, p) + dot(p, p))
        steps:
          - title: Pair each point with its prediction
            text: |
              From left to right the points have heights @{ys}. The line predicts 3, 5, 7 and 9 there.
          - title: Square the residuals and add them
            text: |
              Actual minus predicted gives @{r}. Squaring keeps the misses above and below from canceling.
              $$@{r[1]^2} + @{r[2]^2} + @{r[3]^2} + @{r[4]^2} = @{S}$$
          - title: Average over all the points
            text: |
              All four count, however well each is fitted.
              $$\text{MSE} = \frac{@{S}}{4} = @{S / 4}$$
        takeaway: For the MSE, square each vertical gap before averaging.
      - id: r-squared-from-table
        title: Share of variation explained
        skill: 2
        kind: chain
        variants:
          - {ys: [2, 4, 8, 10], ps: [3, 3, 9, 9]}
          - {ys: [4, 8, 12, 16], ps: [6, 6, 14, 14]}
          - {ys: [3, 9, 11, 17], ps: [6, 6, 14, 14]}
        let:
          m: mean(ys)
          r: ys - ps
          d: ys - m
          E: sum(r .^ 2)
          T: sum(d .^ 2)
        prompt: |
          A model predicts the heights of four seedlings, in centimeters. What is its $R^2$ on these data?

          | Actual | Predicted |
          |---|---|
          | @{ys[1]} | @{ps[1]} |
          | @{ys[2]} | @{ps[2]} |
          | @{ys[3]} | @{ps[3]} |
          | @{ys[4]} | @{ps[4]} |
        number:
          answer: 1 - E / T
          decimals: 2
          slips:
            - value: E / T
              why: That is the share of the variation left unexplained. Subtract it from 1.
            - value: 1 - E / sum(ys .^ 2)
              why: That squares the raw heights for SST. It should square their distances from the mean, @{m}.
        verify: near(answer, variance(ps) / variance(ys))
        steps:
          - title: Total the model's squared errors
            text: |
              The residuals are @{r}.
              $$\text{SSE} = @{r[1]^2} + @{r[2]^2} + @{r[3]^2} + @{r[4]^2} = @{E}$$
          - title: Do the same for a model that predicts the mean
            text: |
              The actual heights average @{m} cm, and differ from that by @{d}.
              $$\text{SST} = @{d[1]^2} + @{d[2]^2} + @{d[3]^2} + @{d[4]^2} = @{T}$$
          - title: Find the fraction of error removed
            text: |
              The model leaves @{E} of the original @{T}.
              $$R^2 = 1 - \frac{@{E}}{@{T}} = @{fix(1 - E / T, 2)}$$
        takeaway: R-squared is the fraction of the mean's squared error that the model removes.
      - id: r-squared-in-new-city
        title: A rent model in a new city
        skill: 2
        kind: chain
        variants:
          - {rm: 300, s: 250}
          - {rm: 300, s: 200}
          - {rm: 280, s: 200}
        prompt: |
          A rent model is tested in a new city, where its RMSE is \$@{rm}. The rents in that test set have a standard deviation of \$@{s} (dividing by $n$). What is the model's $R^2$ on the test set?
        choice:
          show: '$@{fix(it, 2)}$'
          right: {value: 1 - rm^2 / s^2}
          wrong:
            - value: 1 - rm / s
              why: That compares the square roots. $R^2$ compares squared errors, so both figures must be squared.
            - value: 1 - s^2 / rm^2
              why: That has the ratio upside down. The model's error goes on top.
            - value: '0'
              why: Zero would mean matching the mean's error. Despite its name, $R^2$ can fall below zero on new data.
        verify: ys = [1500 - s, 1500 + s]; ps = ys + rm; near((1 - answer) * sum((ys - mean(ys)) .^ 2), sum((ys - ps) .^ 2))
        steps:
          - title: Turn each figure into a sum of squares
            text: |
              Both are square roots of averages over the same $n$ rents.
              $$\begin{aligned} \text{SSE} &= n \times @{rm}^2 \\ \text{SST} &= n \times @{s}^2 \end{aligned}$$
          - title: Form the ratio
            text: |
              The unknown $n$ cancels.
              $$R^2 = 1 - \frac{@{rm}^2}{@{s}^2} = @{fix(1 - rm^2 / s^2, 2)}$$
          - title: Interpret the sign
            text: |
              Guessing the new city's mean rent every time would give an RMSE of \$@{s}. The model does worse than that, so its score is negative.
        takeaway: A model whose RMSE exceeds the target's standard deviation has a negative R-squared.
  - id: fitting-the-weights
    title: Fitting the Weights
    cards:
      - title: The least-squares line
        text: |
          The line $\hat y = b + wx$ with the smallest squared error has the slope
          $$w = \frac{\sum (x - \bar x)(y - \bar y)}{\sum (x - \bar x)^2}$$
          It passes through the point of means, so $b = \bar y - w\bar x$.

          For (0, 1), (1, 5) and (2, 3), the means are 1 and 3. Then $w = (2 + 0 + 0)/2 = 1$ and $b = 3 - 1 = 2$. Both formulas come from setting the error's derivatives to zero.
        figures:
          - alt: The line y = 2 + x runs among the points (0, 1), (1, 5) and (2, 3), through their mean at (1, 3).
            plot: |
              x -1..3 "x" step=1
              y 0..6 "y" step=2
              axes height=130
              fn 2 + x
              scatter 0,1 1,5 2,3 orange
              point 1,3 "means" open below
      - title: Walking downhill
        text: |
          **Gradient descent** moves each parameter against the slope of the loss $L$, by a step scaled by the **learning rate** $\eta$.
          $$w \leftarrow w - \eta\,\frac{\partial L}{\partial w}$$
          For the mean squared error, the chain rule gives
          $$\frac{\partial L}{\partial w} = \frac{2}{n}\sum (\hat y - y)\,x$$
          $$\frac{\partial L}{\partial b} = \frac{2}{n}\sum (\hat y - y)$$
          Work out every gradient from the old parameters before changing any. If the loss is defined with a factor of $\tfrac12$, the 2 cancels.
      - title: One step, worked
        text: |
          Take $\hat y = wx$ with $w = 1$, one example (1, 4), and the loss $(\hat y - y)^2$. The gradient is $2(1 - 4)(1) = -6$. With $\eta = 0.1$,
          $$w = 1 - 0.1 \times (-6) = 1.6$$
          That is closer to the best weight, 4. With $\eta = 2$ the step would land on 13, farther away than it began. Too large a rate overshoots by more each time, and the loss grows.
    problems:
      - id: slope-of-four-points
        title: Best slope through four points
        skill: 3
        variants:
          - {ys: [2, 6, 5, 11]}
          - {ys: [10, 9, 4, 1]}
          - {ys: [4, 3, 11, 10]}
        let:
          m: mean(ys)
          d: ys - m
          P: dot([-2, -1, 1, 2], d)
        prompt: |
          A line $\hat y = b + wx$ is fitted by least squares to the points (1, @{ys[1]}), (2, @{ys[2]}), (4, @{ys[3]}) and (5, @{ys[4]}). What is its slope $w$?
        number:
          answer: P / 10
          decimals: 2
          slips:
            - value: (ys[4] - ys[1]) / 4
              why: That joins the two end points and ignores the middle two.
            - value: dot([1, 2, 4, 5], ys) / 46
              why: That uses the values without subtracting their means, which forces the line through the origin.
        verify: X = [[1, 1], [1, 2], [1, 4], [1, 5]]; c = inv(transpose(X) * X) * (transpose(X) * ys); near(answer, c[2])
        steps:
          - title: Center both variables
            text: |
              The line passes through the means, $\bar x = 3$ and $\bar y = @{m}$. Measured from there, the $x$ values are −2, −1, 1, 2 and the $y$ values are @{d}.
          - title: Measure how they move together
            text: |
              Multiply each point's two deviations, and add the products.
              $$@{-2 * d[1]} @{signed(-d[2])} @{signed(d[3])} @{signed(2 * d[4])} = @{P}$$
          - title: Divide by the spread of the feature
            text: |
              The squared deviations of $x$ add up to $4 + 1 + 1 + 4 = 10$.
              $$w = \frac{@{P}}{10} = @{fix(P / 10, 2)}$$
            figures:
              - alt: The fitted line of slope @{P / 10} runs among the four points, with some on each side.
                plot: |
                  x 0..6 "x" step=1
                  y 0..12 "y" step=2
                  axes height=130
                  fn @{m} + (@{P / 10})*(x - 3)
                  scatter 1,@{ys[1]} 2,@{ys[2]} 4,@{ys[3]} 5,@{ys[4]} orange
        takeaway: The least-squares slope is how x and y vary together, divided by how x varies alone.
      - id: batch-step
        title: One step on a batch of two
        skill: 4
        variants:
          - {w0: 1, xs: [1, 3], ys: [3, 7], lr: 0.05}
          - {w0: 4, xs: [2, 3], ys: [5, 8], lr: 0.02}
          - {w0: 2, xs: [2, 4], ys: [3, 12], lr: 0.01}
        let:
          r: w0 * xs - ys
          g: dot(r, xs)
        prompt: |
          The model $\hat y = wx$ starts at $w = @{w0}$. Its loss on the points (@{xs[1]}, @{ys[1]}) and (@{xs[2]}, @{ys[2]}) is
          $$L = \frac{1}{n}\sum (\hat y - y)^2$$
          What is $w$ after one step of gradient descent on both points together, with a learning rate of @{lr}?
        number:
          answer: w0 - lr * g
          slips:
            - value: w0 + lr * g
              why: That adds the gradient, which climbs the loss. Descent subtracts it.
            - value: w0 - lr * g / 2
              why: That loses the factor of 2 that comes from differentiating the square.
            - value: w0 - lr * sum(r)
              why: That does not multiply each error by its $x$, so it is the gradient for an intercept.
        verify: near(answer, w0 - lr * slope(f(w) = mean((w * xs - ys) .^ 2), w0))
        steps:
          - title: Find the current errors
            text: |
              The predictions are @{w0 * xs[1]} and @{w0 * xs[2]}, so $\hat y - y$ is $@{r[1]}$ for one point and $@{r[2]}$ for the other.
          - title: Work out the gradient
            text: |
              A change in $w$ moves each prediction in proportion to its $x$, so each error is weighted by $x$.
              $$\frac{dL}{dw} = \frac{2}{n}\sum (\hat y - y)\,x$$
              $$\frac{2}{2}\left[(@{r[1]})(@{xs[1]}) + (@{r[2]})(@{xs[2]})\right] = @{g}$$
          - title: Step against it
            text: |
              The gradient is @{g < 0 ? "negative" : "positive"}, so a @{g < 0 ? "larger" : "smaller"} weight lowers the loss.
              $$w = @{w0} - @{lr} \times @{par(g)} = @{w0 - lr * g}$$
        takeaway: A weight's gradient adds up each error times the feature that the weight multiplies.
      - id: predict-from-summaries
        title: A forecast from summary statistics
        skill: 3
        kind: chain
        variants:
          - {mx: 20, my: 150, sxx: 400, sxy: 2400, t: 25}
          - {mx: 24, my: 200, sxx: 250, sxy: 1250, t: 18}
          - {mx: 18, my: 110, sxx: 300, sxy: 2400, t: 22}
        let:
          w: sxy / sxx
          b: my - w * mx
        prompt: |
          A kiosk records the day's temperature $x$ in °C and the cold drinks sold, $y$. The means are $\bar x = @{mx}$ and $\bar y = @{my}$, and
          $$\sum (x - \bar x)^2 = @{sxx}$$
          $$\sum (x - \bar x)(y - \bar y) = @{sxy}$$
          How many drinks does the least-squares line predict at @{t} °C?
        number:
          answer: b + w * t
          slips:
            - value: my + w * t
              why: That uses the mean of $y$ as the intercept. The line has that height at @{mx} °C, not at 0 °C.
            - value: w * t
              why: That leaves out the intercept, as if the line passed through the origin.
        verify: near((answer - my) / (t - mx), argmin(f(q) = q^2 * sxx - 2 * q * sxy, -20, 20), 0.0001)
        steps:
          - title: Get the slope from the two sums
            text: |
              Joint variation over the variation in temperature gives the extra drinks for each degree.
              $$w = \frac{@{sxy}}{@{sxx}} = @{w}$$
          - title: Anchor the line at the means
            text: |
              A least-squares line with an intercept passes through $(\bar x, \bar y)$.
              $$b = @{my} - @{w} \times @{mx} = @{b}$$
          - title: Evaluate the line
            text: |
              The day is @{t > mx ? "warmer" : "cooler"} than average, so expect @{t > mx ? "more" : "fewer"} than @{my} drinks.
              $$\hat y = @{b} + @{w} \times @{t} = @{b + w * t}$$
        takeaway: The slope and the point of means are enough to fix a least-squares line.
      - id: prediction-after-update
        title: Predicting again after an update
        skill: 4
        kind: chain
        variants:
          - {w0: 2, b0: 1, u: 2, y: 9, lr: 0.1}
          - {w0: 3, b0: 2, u: 3, y: 7, lr: 0.05}
          - {w0: 2, b0: 3, u: 4, y: 16, lr: 0.02}
        let:
          p: b0 + w0 * u
          r: p - y
          w1: w0 - lr * r * u
          b1: b0 - lr * r
        prompt: |
          The model $\hat y = b + wx$ has $b = @{b0}$ and $w = @{w0}$. It takes one gradient descent step on the example $x = @{u}$, $y = @{y}$, updating both parameters at once. The loss is $\tfrac12(\hat y - y)^2$ and the learning rate is @{lr}.

          What does it now predict for that example?
        number:
          answer: b1 + w1 * u
          slips:
            - value: b0 + w1 * u
              why: That updates the weight but leaves the intercept at @{b0}.
            - value: p - 2 * lr * r * (1 + u^2)
              why: That keeps a factor of 2 in the gradients. The $\tfrac12$ in this loss cancels it.
            - value: b1 + (w0 - lr * r) * u
              why: That gives the weight the same gradient as the intercept. The weight's is also multiplied by $x$.
        verify: gw = slope(f(q) = (b0 + q * u - y)^2 / 2, w0); gb = slope(h(q) = (q + w0 * u - y)^2 / 2, b0); near(answer, b0 - lr * gb + (w0 - lr * gw) * u)
        steps:
          - title: Find the error before the step
            text: |
              The model predicts $@{b0} + @{w0} \times @{u} = @{p}$, so $\hat y - y = @{p} - @{y} = @{r}$.
          - title: Differentiate for each parameter
            text: |
              The $\tfrac12$ cancels the 2 from the square. The intercept's gradient is the error itself, $@{r}$, and the weight's is the error times $x$.
              $$@{r} \times @{u} = @{r * u}$$
          - title: Update both from the same error
            text: |
              Each moves against its own gradient.
              $$\begin{aligned} b &= @{b0} - @{lr} \times @{par(r)} = @{b1} \\ w &= @{w0} - @{lr} \times @{par(r * u)} = @{w1} \end{aligned}$$
          - title: Predict with the new parameters
            text: |
              The prediction moves from @{p} part of the way toward @{y}.
              $$\hat y = @{b1} + @{w1} \times @{u} = @{b1 + w1 * u}$$
        takeaway: The intercept updates like a weight whose feature is always 1.
      - id: largest-stable-rate
        title: When steps stop helping
        skill: 4
        kind: chain
        variants:
          - {u: 5, y: 15}
          - {u: 10, y: 40}
          - {u: 4, y: 8}
        let:
          best: y / u
        prompt: |
          Gradient descent fits $\hat y = wx$ to the single point (@{u}, @{y}), starting from $w = 0$, with the loss $L = (\hat y - y)^2$.

          Small learning rates converge and large ones diverge. At what rate does $w$ bounce between two values forever, getting neither closer to the best weight nor farther from it?
        number:
          answer: 1 / u^2
          slips:
            - value: 1 / (2 * u^2)
              why: That rate lands exactly on the best weight in one step. Bouncing needs a step twice as long.
            - value: 1 / u
              why: That leaves the chain rule's factor of $x$ out of the gradient.
        verify: near(iterate(f(w) = w - answer * 2 * u * (w * u - y), 0, 3), 2 * y / u)
        steps:
          - title: Locate the bottom of the loss
            text: |
              The loss $(@{u}w - @{y})^2$ is a parabola that reaches zero at $w = @{y}/@{u} = @{best}$.
          - title: Decide where a bouncing step must land
            text: |
              The start is @{best} below the best weight, so the step must end @{best} above it, at $w = @{2 * best}$. The slope there is equal and opposite, which sends $w$ back to 0.
            figures:
              - alt: A parabola with its minimum at w = @{best}. A two-headed arrow joins the equally high points at 0 and @{2 * best}.
                plot: |
                  x -1..@{2 * best + 1} "w" step=1
                  y 0..@{1.5 * y^2} "Loss" bare
                  axes height=120
                  fn (@{u}*x - @{y})^2
                  arrow 0,@{y^2} @{2 * best},@{y^2} both orange
          - title: Find the gradient at the start
            text: |
              By the chain rule it is $2(\hat y - y)\,x$.
              $$2(0 - @{y})(@{u}) = @{-2 * y * u}$$
          - title: Solve for the rate
            text: |
              The first step ends at $@{2 * y * u}\eta$, which must be @{2 * best}.
              $$\eta = \frac{@{2 * best}}{@{2 * y * u}} = @{1 / u^2}$$
              This is $1/x^2$, so a feature ten times as large needs a rate a hundred times as small.
        takeaway: Large feature values make the loss steep and shrink the range of safe learning rates.
  - id: reading-and-improving
    title: Reading and Improving a Model
    cards:
      - title: What a coefficient says
        text: |
          A coefficient is the change in the prediction for one more unit of its feature, **with the other features held fixed**. It describes an association, and does not prove a cause.

          Its size depends on the unit. To compare features, multiply each coefficient by its feature's standard deviation. A weight of 0.2 per gram, where masses have a standard deviation of 50 g, moves the prediction by $0.2 \times 50 = 10$ per standard deviation.
      - title: Residuals show what is missing
        text: |
          A good model leaves residuals, $y - \hat y$, scattered around zero with no pattern. Any shape that remains is a shape that the model lacks.

          One bend calls for an $x^2$ term: its weight is positive for a U and negative for an arch. Two bends, as plotted here, call for $x^3$ too. The model is still linear in its weights, so least squares fits it as before.
        figures:
          - alt: Residuals start negative, rise above zero, dip below it and rise again, making two bends.
            plot: |
              x 0..10 "x" step=2
              y -4..4 "Residual" step=2
              axes height=120
              scatter 1,-2.8 2,1.4 3,2.6 4,1.8 5,0 6,-1.8 7,-2.6 8,-1.4 9,2.8
      - title: When one slope depends on another feature
        text: |
          An **interaction** is the product of two features. Let $g$ be 0 for one group and 1 for another.
          $$\hat y = 4 + 2x + 5g + 3xg$$
          For $g = 0$ this is $4 + 2x$, and for $g = 1$ it is $9 + 5x$. The $g$ term alone only shifts the line, while the product changes its slope. Without it, the groups would share one slope, and their residuals would tilt in opposite directions.
    problems:
      - id: negative-bedroom-weight
        title: A surprising sign in a price model
        skill: 5
        prompt: |
          A model predicts a home's price, in thousands of dollars, from its area $a$ in m² and its number of bedrooms $r$.
          $$\hat y = 60 + 3a - 8r$$
          Which conclusion follows from the bedroom coefficient?
        choice:
          right: At equal area, one more bedroom predicts \$8,000 less
          wrong:
            - text: Across all homes, those with more bedrooms sell for less
              why: That forgets that area is held fixed. Homes with more bedrooms tend to be larger, and may well cost more overall.
            - text: Removing a bedroom wall will raise a home's value by \$8,000
              why: The model compares different homes. It does not show what changing one of them would cause.
            - text: Bedrooms matter more than area, as 8 is larger than 3
              why: The coefficients have different units. One bedroom is a far bigger change than one square meter.
        steps:
          - title: Change one feature and freeze the other
            text: |
              Take two homes of 100 m², with 2 and 3 bedrooms.
              $$\begin{aligned} 60 + 300 - 16 &= 344 \\ 60 + 300 - 24 &= 336 \end{aligned}$$
              The one cut into more rooms is predicted to cost \$8,000 less.
          - title: Let both features change
            text: |
              An extra bedroom usually comes with extra space. With 15 m² more, the prediction changes by $3 \times 15 - 8 = 37$ thousand dollars, a rise.
          - title: Keep the claim to what was fitted
            text: |
              The coefficient compares predictions at equal area. It gives neither the overall trend with bedrooms nor the result of remodeling.
        takeaway: Read each coefficient with the words "holding the other features fixed."
      - id: shape-of-residuals
        title: A pattern left by a straight line
        skill: 6
        variants:
          - {rs: [3.6, 0.3, -1.3, -2.7, -2.4, -1.6, 0.7, 3.4], key: up, look: 'positive at both ends and negative in the middle', shape: 'one bend, opening upward'}
          - {rs: [-3, -1.5, 1.9, 2.6, 2.8, 1.5, -1.3, -3], key: down, look: 'negative at both ends and positive in the middle', shape: 'one bend, opening downward'}
        prompt: |
          A line $\hat y = b + wx$ was fitted by least squares. The plot shows its residuals, $y - \hat y$. Which change would best remove the pattern once the model is refitted?
        figures:
          - alt: For x from 1 to 8, the residuals are @{rs}.
            plot: |
              x 0..9 "x" step=1
              y -4..4 "Residual" step=2
              scatter 1,@{rs[1]} 2,@{rs[2]} 3,@{rs[3]} 4,@{rs[4]} 5,@{rs[5]} 6,@{rs[6]} 7,@{rs[7]} 8,@{rs[8]}
        choice:
          pick: key
          options:
            - id: up
              text: Add $x^2$, with a positive weight
              why: That bends the model into a U, but these residuals form an arch. The new term must copy their shape, not mirror it.
            - id: down
              text: Add $x^2$, with a negative weight
              why: That bends the model into an arch, but these residuals form a U. The new term must copy their shape, not mirror it.
            - id: scale
              text: Standardize $x$ before fitting the line
              why: Rescaling changes the coefficients, but gives the same straight line and the same residuals.
            - id: double
              text: Add $2x$ as a second feature
              why: A weighted sum of $x$ and $2x$ is still a straight line, so it cannot follow a bend.
        verify: 'answer == (dot(rs, ([1, 2, 3, 4, 5, 6, 7, 8] - 4.5) .^ 2) > 0 ? "up" : "down")'
        steps:
          - title: Follow the signs from left to right
            text: |
              The residuals are @{look}. Random noise would not line up so smoothly.
          - title: Turn the signs into a shape
            text: |
              A positive residual means that the data lie above the line. So the data follow a curve with @{shape}.
          - title: Choose a term with that shape
            text: |
              No straight line can bend. A squared term bends once, and it opens @{key == "up" ? "upward" : "downward"} when its weight is @{key == "up" ? "positive" : "negative"}.
        takeaway: Add the term whose shape matches the pattern in the residuals.
      - id: rank-standardized-effects
        title: Comparing features with different units
        skill: 5
        kind: chain
        prompt: |
          A linear model predicts a used car's price in dollars. The table gives each feature's weight and standard deviation (SD).

          | Feature | Weight | SD |
          |---|---|---|
          | Age (years) | −600 | 3 |
          | Miles driven | −0.08 | 30,000 |
          | Past owners | −900 | 0.8 |
          | Power (hp) | 30 | 40 |

          The features are standardized and the model is refitted by least squares. Order them by the **absolute size** of their new weights, largest first.
        order:
          - text: Miles driven
            why: Its tiny weight applies to a huge spread, for \$2,400 per standard deviation.
          - text: Age
            why: Three years at \$600 each make \$1,800, less than the effect of mileage.
          - text: Power
            why: It gives \$1,200. Being the only positive weight does not change its size.
          - text: Past owners
            why: It has the largest raw weight, but varies so little that it gives only \$720.
        steps:
          - title: See what standardizing does to a weight
            text: |
              Since $x = \mu + \sigma z$, the term $wx$ becomes $w\mu + w\sigma z$. The constant joins the intercept, and the new weight is $w\sigma$.
          - title: Find the size of each new weight
            text: |
              Each product is in dollars per standard deviation.

              - Age: $600 \times 3 = 1800$
              - Miles: $0.08 \times 30{,}000 = 2400$
              - Owners: $900 \times 0.8 = 720$
              - Power: $30 \times 40 = 1200$
          - title: Rank them on the shared scale
            text: |
              Miles lead, followed by age, power and owners. The smallest raw weight has become the largest.
        takeaway: Raw weights depend on units, so multiply by each feature's spread before comparing them.
      - id: crossing-residuals
        title: Residuals of two groups
        skill: 6
        kind: chain
        prompt: |
          A truck's fuel use is fitted by least squares as $\hat y = b + w_1 d + w_2 g$. Here $d$ is the distance, and $g$ is 1 for a loaded trip and 0 for an empty one. The plot shows the residuals. Which new feature would help most?
        figures:
          - alt: As distance goes from 50 to 350 km, the residuals of loaded trips rise steadily from about −10 to 10 liters, while those of empty trips fall from about 10 to −10.
            plot: |
              x 0..400 "d (km)" step=100
              y -15..15 "Residual (L)" step=5
              axes legend
              scatter 50,-10.3 100,-6.4 150,-3.6 250,3.7 300,6.4 350,10.2 "Loaded"
              scatter 50,9.9 100,7.1 150,3.2 250,-3.5 300,-6.9 350,-9.8 "Empty"
        choice:
          right: The product $d \times g$
          wrong:
            - text: The squared distance $d^2$
              why: That bends both groups the same way. Each group's residuals are straight, and they tilt in opposite directions.
            - text: The empty-trip flag $1 - g$
              why: The intercept and $g$ already give each group its own level. What differs here is the slope.
            - text: The sum $d + g$
              why: The model can already form any weighted sum of $d$ and $g$, so this adds nothing.
        steps:
          - title: Read each group on its own
            text: |
              Loaded trips use more fuel per kilometer than the model allows, since their residuals climb. Empty trips use less, since theirs fall.
          - title: Find the limit in the current model
            text: |
              Both groups share the slope $w_1$. The term $w_2 g$ only lifts one line above the other, so the lines stay parallel.
          - title: Give the groups separate slopes
            text: |
              A term $w_3\,d\,g$ is zero for empty trips and $w_3 d$ for loaded ones. The slopes become $w_1$ and $w_1 + w_3$.
        takeaway: Residuals that tilt differently in different groups call for an interaction term.
      - id: effect-with-interaction
        title: More fertilizer on a watered plot
        skill: 5
        kind: chain
        variants:
          - {a: 4, c: 3, k: 0.5, wt: 6, f0: 2, f1: 5}
          - {a: 5, c: 2, k: 1.5, wt: 4, f0: 3, f1: 7}
          - {a: 3, c: 4, k: 0.8, wt: 5, f0: 4, f1: 6}
        let:
          s: a + k * wt
        prompt: |
          A model predicts a plot's tomato yield in kilograms from its fertilizer $f$ (kg) and weekly water $v$ (cm).
          $$\hat y = 20 + @{a}f + @{c}v + @{k}fv$$
          Water is held at @{wt} cm. By how much does the predicted yield rise when fertilizer goes from @{f0} kg to @{f1} kg?
        number:
          answer: s * (f1 - f0)
          unit: kg
          slips:
            - value: a * (f1 - f0)
              why: That uses only the coefficient of $f$, which is the slope when $v = 0$. The product term changes too.
            - value: (a + k) * (f1 - f0)
              why: That adds the interaction's coefficient without multiplying it by the @{wt} cm of water.
            - value: s
              why: That is the rise for one kilogram of fertilizer, but @{f1 - f0} kg are added.
        verify: h(q) = 20 + a * q + c * wt + k * q * wt; near(answer, h(f1) - h(f0))
        steps:
          - title: Collect every term that holds the fertilizer
            text: |
              The other terms stay fixed and cancel in the difference.
              $$@{a}f + @{k}fv = (@{a} + @{k}v)f$$
          - title: Find the slope at this level of water
            text: |
              The bracket is the yield gained for each kilogram of fertilizer.
              $$@{a} + @{k} \times @{wt} = @{s}$$
          - title: Apply it to the whole increase
            text: |
              With water fixed, the slope is the same all the way.
              $$@{s} \times (@{f1} - @{f0}) = @{s * (f1 - f0)}\ \text{kg}$$
        takeaway: With an interaction, a feature's own coefficient is its slope only when the other feature is zero.
