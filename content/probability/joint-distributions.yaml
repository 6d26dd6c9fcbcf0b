skills:
  - Find a marginal distribution
  - Integrate a joint density over an event
  - Find a conditional distribution
  - Use the law of total expectation
  - Calculate a covariance
  - Find the variance of a dependent sum
lessons:
  - id: two-at-once
    title: Two Variables at Once
    cards:
      - title: Sum out the other variable
        text: |
          A **joint** distribution gives probabilities for pairs of values. The **marginal** distribution of one variable ignores the other.

          In a table, add along a row or a column. For a density, hold $x$ fixed and integrate over every $y$ that can go with it. Those limits often depend on $x$.
      - title: Probability as volume
        text: |
          The probability of an event is the double integral of the joint density over that event's region. Sketch the region before you choose the limits.

          In the unit square, the event $y < x^2$ has $y$ running from 0 to $x^2$, and then $x$ from 0 to 1. With density 1, that gives $1/3$.
    problems:
      - id: margins-of-a-table
        title: Totals of a joint table
        skill: 1
        prompt: |
          Match each probability to its value in this joint PMF.

          | | $Y = 0$ | $Y = 1$ | $Y = 2$ |
          |---|---|---|---|
          | $X = 0$ | 0.10 | 0.25 | 0.05 |
          | $X = 1$ | 0.20 | 0.30 | 0.10 |
        match:
          - left: $P(X = 1)$
            right: '0.60'
            why: It is the total of the lower row.
          - left: $P(Y = 1)$
            right: '0.55'
            why: It is the total of the middle column.
          - left: $P(Y \ge 1)$
            right: '0.70'
            why: It combines the last two columns.
          - left: $P(X + Y = 1)$
            right: '0.45'
            why: Two cells have that sum.
        steps:
          - title: Add across for the first variable
            text: |
              The lower row gives $0.20 + 0.30 + 0.10 = 0.60$.
          - title: Add downward for the second
            text: |
              The columns total 0.30, 0.55 and 0.15. The last two make 0.70.
          - title: Go back to the cells for an event about both
            text: |
              The pairs $(0, 1)$ and $(1, 0)$ give $0.25 + 0.20 = 0.45$.
        takeaway: Margins answer questions about one variable, but questions about both need the cells.
      - id: marginal-on-a-rectangle
        title: A marginal density
        skill: 1
        variants:
          - {L: 2, x: 0.5}
          - {L: 4, x: 1}
          - {L: 2, x: 1.5}
        prompt: |
          The joint density is $(x + y)/@{L^3}$ when both $x$ and $y$ are between 0 and @{L}. Find the marginal density of $X$ at @{x}.
        number:
          answer: (L * x + L^2 / 2) / L^3
          slips:
            - value: (x + L^2 / 2) / L^3
              why: The constant $x$ is also multiplied by the length of the interval.
        verify: near(answer, integrate(f(y) = (x + y) / L^3, 0, L))
        steps:
          - title: Decide which variable to remove
            text: |
              We want $X$ alone, so integrate over $y$ from 0 to @{L}.
          - title: Integrate with the other held fixed
            text: |
              The numerator becomes $xy + y^2/2$, which gives $@{L}x + @{L^2 / 2}$.
          - title: Evaluate at the given point
            text: |
              The density is $@{L * x + L^2 / 2}/@{L^3} = @{(L * x + L^2 / 2) / L^3}$.
        takeaway: To keep one variable, integrate over the other.
      - id: marginal-on-a-triangle
        title: A marginal from a triangle
        skill: 1
        kind: chain
        prompt: |
          The joint density is $8xy$ for $0 < x < y < 1$, and zero elsewhere. What is the marginal density of $X$ between 0 and 1?
        choice:
          right: $4x(1 - x^2)$
          wrong:
            - text: $4x$
              why: That lets $y$ go below $x$, where the density is zero.
            - text: $4x^3$
              why: That integrates $y$ from 0 to $x$, over the wrong triangle.
            - text: $4x(1 - x)^2$
              why: That squares the difference of the limits. Square each limit, and then subtract.
        steps:
          - title: Find the range of the other variable
            text: |
              For a fixed $x$, the density is positive only for $y$ from $x$ to 1.
          - title: Integrate over that range
            text: |
              An antiderivative is $4xy^2$, so the result is $4x - 4x^3$.
          - title: Check the total
            text: |
              Integrating from 0 to 1 gives $2 - 1 = 1$, as a density must.
        takeaway: The shape of the region goes into the limits of the integral.
      - id: below-a-line
        title: A small total
        skill: 2
        variants:
          - {s: 0.5}
          - {s: 0.8}
          - {s: 0.9}
        prompt: |
          On the unit square, $X$ and $Y$ have joint density $2x$. Find $P(X + Y < @{s})$.
        number:
          answer: s^3 / 3
          decimals: 3
          slips:
            - value: s^2 / 2
              why: That is the region's area, but the density is not uniform.
        verify: near(answer, integrate(f(y) = (s - y)^2, 0, s))
        steps:
          - title: Describe the region
            text: |
              It is a triangle. For each $x$ from 0 to @{s}, $y$ runs from 0 to $@{s} - x$.
          - title: Do the inner integral
            text: |
              The density does not involve $y$, so just multiply by the length, giving $2x(@{s} - x)$.
          - title: Do the outer integral
            text: |
              The antiderivative is $@{s}x^2 - 2x^3/3$, so the probability is $@{s}^3/3 \approx @{fix(s^3 / 3, 3)}$.
        takeaway: Area gives probability only when the joint density is constant.
      - id: outlast-by-a-factor
        title: One lifetime against another
        skill: 2
        kind: chain
        variants:
          - {a: 2, b: 3, k: 2}
          - {a: 4, b: 2, k: 3}
          - {a: 3, b: 4, k: 3}
        prompt: |
          Two lifetimes have joint density $@{a * b}e^{-@{a}x - @{b}y}$ for positive $x$ and $y$. Find $P(Y > @{k}X)$.
        number:
          answer: a / (a + b * k)
          slips:
            - value: b * k / (a + b * k)
              why: That is the region below the line.
        verify: near(answer, integrate(f(y) = b * exp(-b * y) * (1 - exp(-a * y / k)), 0, Infinity))
        steps:
          - title: Set the limits
            text: |
              For each positive $x$, let $y$ run from $@{k}x$ to infinity.
          - title: Integrate over the second lifetime
            text: |
              Its factor $@{b}e^{-@{b}y}$ gives $e^{-@{b * k}x}$, which leaves $@{a}e^{-@{a + b * k}x}$.
          - title: Integrate over the first
            text: |
              From 0 to infinity, that gives $@{a}/@{a + b * k} = @{a / (a + b * k)}$.
        takeaway: To compare two variables, integrate on one side of the line where they balance.
  - id: conditioning
    title: One Given the Other
    cards:
      - title: Slice and rescale
        text: |
          Knowing that $X = x$ confines you to one row of the table, or one slice of the density. Divide that slice by its own total to get the **conditional distribution**.
          $$f(y \mid x) = \frac{f(x, y)}{f_X(x)}$$
          A row holding 0.1 and 0.3 becomes 0.25 and 0.75. The proportions stay the same, and the total becomes 1.
      - title: Average the averages
        text: |
          The **law of total expectation** finds a mean in two stages. First pretend that you know $X$, and find the mean of $Y$. Then average that answer over $X$.
          $$E[Y] = E\big[E[Y \mid X]\big]$$
          Toss as many fair coins as a fair die shows. You expect half of them to be heads, and so 1.75 heads overall.
    problems:
      - id: mean-of-a-row
        title: A mean within one row
        skill: 3
        variants:
          - {u: [0.3, 0.2, 0.1], v: [0.1, 0.1, 0.2]}
          - {u: [0.2, 0.2, 0.1], v: [0.25, 0.15, 0.1]}
          - {u: [0.4, 0.3, 0.1], v: [0.02, 0.06, 0.12]}
        let:
          c: v / sum(v)
        prompt: |
          Find $E[Y \mid X = 1]$ from this joint PMF.

          | | $Y = 0$ | $Y = 1$ | $Y = 2$ |
          |---|---|---|---|
          | $X = 0$ | @{u[1]} | @{u[2]} | @{u[3]} |
          | $X = 1$ | @{v[1]} | @{v[2]} | @{v[3]} |
        number:
          answer: round(c[2] + 2 * c[3], 6)
          slips:
            - value: v[2] + 2 * v[3]
              why: The row has not been rescaled to total 1.
        verify: abs(dot(v, [0, 1, 2] - answer)) < 1e-9
        steps:
          - title: Keep only the row that is given
            text: |
              Its entries total @{sum(v)}.
          - title: Rescale it
            text: |
              Dividing by that total gives the conditional probabilities @{c[1]}, @{c[2]} and @{c[3]}.
          - title: Take the mean of the new distribution
            text: |
              It is $1(@{c[2]}) + 2(@{c[3]}) = @{c[2] + 2 * c[3]}$.
        takeaway: A conditional distribution is an ordinary distribution, with its own mean.
      - id: slice-of-a-density
        title: A probability along a slice
        skill: 3
        kind: chain
        variants:
          - {x: 0.3, t: 0.5}
          - {x: 0.5, t: 0.4}
          - {x: 0.1, t: 0.8}
        let:
          a: x * t + t^2 / 2
        prompt: |
          The joint density is $x + y$ on the unit square. Find $P(Y < @{t} \mid X = @{x})$.
        number:
          answer: a / (x + 0.5)
          decimals: 3
          slips:
            - value: t
              why: The slice slopes upward, so it is not uniform.
        verify: f(y) = x + y; near(answer / (1 - answer), integrate(f, 0, t) / integrate(f, t, 1))
        steps:
          - title: Take the slice and find its whole area
            text: |
              It is $@{x} + y$, whose integral from 0 to 1 is @{x + 0.5}.
          - title: Find the part in the event
            text: |
              Up to @{t}, the area is $@{x}(@{t}) + @{t}^2/2 = @{a}$.
          - title: Divide part by whole
            text: |
              The probability is $@{a}/@{x + 0.5} \approx @{fix(a / (x + 0.5), 3)}$.
        takeaway: Conditioning on an exact value divides by a marginal density, not by a probability.
      - id: derive-a-conditional-mean
        title: From a joint density to an overall mean
        skill: 4
        kind: recall
        prompt: |
          You have only a joint density, and want $E[Y]$ by conditioning on $X$. Order the results so that each is computed from those before it.
        order:
          - text: The marginal density of $X$
            why: It comes straight from the joint density.
          - text: The density of $Y$ given $X = x$
            why: It is the joint density divided by the marginal.
          - text: The mean of $Y$ given $X = x$
            why: It is an integral of the conditional density.
          - text: The overall mean of $Y$
            why: It averages the conditional means.
        steps:
          - title: Find what you can get directly
            text: |
              Integrating out $y$ gives the marginal, and dividing by it gives the conditional density.
          - title: Summarize each slice
            text: |
              The mean of that density is a function of $x$.
          - title: Remove the condition
            text: |
              Weighting that function by the marginal, and integrating, leaves a single number.
        takeaway: A conditional mean is a function of what is given, and averaging it gives the overall mean.
      - id: break-a-stick
        title: A square from a broken stick
        skill: 4
        kind: chain
        variants:
          - {L: 6}
          - {L: 12}
          - {L: 15}
        prompt: |
          $X$ is uniform from 0 to @{L}. Given $X$, the length $Y$ is uniform from 0 to $X$. Find the expected area of a square with side $Y$.
        number:
          answer: L^2 / 9
          slips:
            - value: L^2 / 16
              why: That squares the mean side, in place of averaging the squares.
        verify: near(answer, integrate(f(y) = y^2 * log(L / y) / L, 0, L), 0.0001)
        steps:
          - title: Find the mean square of a uniform variable
            text: |
              On an interval from 0 to $c$, integrating $y^2/c$ gives $c^2/3$.
          - title: Apply it with the first length known
            text: |
              Then $E[Y^2 \mid X] = X^2/3$.
          - title: Average over the first length
            text: |
              The same rule gives $E[X^2] = @{L^2 / 3}$, so the expected area is @{L^2 / 9}.
        takeaway: Follow a two-stage experiment backward, averaging over the later stage first.
      - id: robot-in-a-maze
        title: A robot with no memory
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 3, c: 7, p: 0.5}
          - {a: 4, b: 2, c: 6, p: 0.2}
          - {a: 5, b: 4, c: 8, p: 0.4}
        let:
          q: (1 - p) / 2
          one: p * a + q * (b + c)
        prompt: |
          With probability @{p}, a robot takes the exit route, which lasts @{a} minutes. Otherwise it is equally likely to take a loop of @{b} minutes or one of @{c}, and then chooses afresh in the same way.

          What is its expected time to get out?
        number:
          answer: round(one / p, 6)
          unit: min
          slips:
            - value: one
              why: That is the mean length of just the first route.
        verify: near(answer, sumOf(f(k) = p * (1 - p)^k * (a + k * (b + c) / 2), 0, 300))
        steps:
          - title: Find the expected time for each first choice
            text: |
              Call the answer $m$. After a loop the robot starts over, so the three cases give @{a}, $@{b} + m$ and $@{c} + m$.
          - title: Average the cases
            text: |
              Their probabilities are @{p}, @{q} and @{q}.
              $$m = @{one} + @{1 - p}m$$
          - title: Solve for the mean
            text: |
              It is $@{one}/@{p} = @{one / p}$ minutes.
        takeaway: When a process can restart, conditioning gives an equation with the unknown on both sides.
  - id: moving-together
    title: Moving Together
    cards:
      - title: Covariance
        text: |
          **Covariance** is positive when two variables tend to be above their means together.
          $$\operatorname{Cov}(X, Y) = E[XY] - E[X]E[Y]$$
          It expands over sums like a product, and a variable's covariance with itself is its variance. Dividing by both standard deviations gives the **correlation**. Independent variables have zero covariance, but the reverse can fail.
      - title: The variance of a sum
        text: |
          A variance expands like a square. For $aX + bY$, it is
          $$\begin{aligned} & a^2\operatorname{Var}(X) + b^2\operatorname{Var}(Y) \\ & \quad + 2ab\operatorname{Cov}(X, Y) \end{aligned}$$
          The cross term disappears when the covariance is zero. A negative covariance makes a sum steadier, since one variable tends to fall when the other rises. With more variables, every pair has its own cross term.
    problems:
      - id: covariance-of-indicators
        title: Two yes-or-no variables
        skill: 5
        variants:
          - {n: 0.4, y: 0.1, x: 0.2, b: 0.3}
          - {n: 0.2, y: 0.4, x: 0.3, b: 0.1}
          - {n: 0.6, y: 0.1, x: 0.1, b: 0.2}
        prompt: |
          Find the covariance of $X$ and $Y$ from their joint PMF.

          | | $Y = 0$ | $Y = 1$ |
          |---|---|---|
          | $X = 0$ | @{n} | @{y} |
          | $X = 1$ | @{x} | @{b} |
        number:
          answer: round(b - (x + b) * (y + b), 6)
          slips:
            - value: b
              why: That is $E[XY]$, before subtracting the product of the means.
        verify: near(answer, n * b - x * y)
        steps:
          - title: Find the two means
            text: |
              Each is the probability of a 1, so they are @{x + b} and @{y + b}.
          - title: Find the mean of the product
            text: |
              The product is 1 only in the bottom right cell, so its mean is @{b}.
          - title: Compare it with the product of the means
            text: |
              The covariance is $@{b} - @{x + b} \times @{y + b} = @{b - (x + b) * (y + b)}$.
        takeaway: For two events, covariance is how far their overlap exceeds what independence would give.
      - id: uncorrelated-square
        title: A variable and its square
        skill: 5
        prompt: |
          $X$ is equally likely to be −1, 0 or 1, and $Y = X^2$. Which describes $X$ and $Y$?
        choice:
          right: Zero covariance, and dependent
          wrong:
            - text: Zero covariance, and independent
              why: Knowing $X$ tells you $Y$ exactly.
            - text: Positive covariance, and dependent
              why: The rise on the right is canceled by the fall on the left.
            - text: Positive covariance, and independent
              why: Independent variables always have zero covariance.
        steps:
          - title: Find the means in the covariance formula
            text: |
              By symmetry, both $X$ and $XY = X^3$ have mean zero. So the covariance is zero.
          - title: Test independence directly
            text: |
              Overall, $Y = 0$ has probability $1/3$. Given $X = 0$, it is certain.
          - title: Reconcile the two findings
            text: |
              The variables are dependent, but their relation has no overall upward or downward trend.
        takeaway: Covariance detects only the linear part of a relationship.
      - id: shared-rolls
        title: Totals that share some terms
        skill: 5
        kind: chain
        variants:
          - {m: 4, n: 9, k: 3}
          - {m: 5, n: 20, k: 4}
          - {m: 8, n: 18, k: 3}
        prompt: |
          Daily sales are independent, with equal variances. $S$ is the total over @{m} days and $T$ is the total over @{n} days. The two periods have @{k} days in common. Find the correlation of $S$ and $T$.
        number:
          answer: k / sqrt(m * n)
          slips:
            - value: k / (m * n)
              why: That divides by the variances, not by the standard deviations.
        verify: near(m + n - 2 * answer * sqrt(m * n), (m - k) + (n - k))
        steps:
          - title: Expand the covariance day by day
            text: |
              Different days contribute zero. Each shared day contributes its variance $v$, so the total is $@{k}v$.
          - title: Find the variance of each total
            text: |
              Independent variances add, giving $@{m}v$ and $@{n}v$.
          - title: Form the correlation
            text: |
              The factor $v$ cancels.
              $$\frac{@{k}}{\sqrt{@{m} \times @{n}}} = @{k / sqrt(m * n)}$$
        takeaway: Sums of independent terms are correlated only through the terms that they share.
      - id: spread-of-a-difference
        title: The spread of a profit
        skill: 6
        variants:
          - {s: 5, t: 3, r: 0.6}
          - {s: 8, t: 4, r: 0.25}
          - {s: 6, t: 5, r: -0.3}
        let:
          c: r * s * t
        prompt: |
          Revenue has standard deviation @{s}, and cost has standard deviation @{t}. Their correlation is @{r}. Find the variance of revenue minus cost.
        number:
          answer: round(s^2 + t^2 - 2 * c, 6)
          slips:
            - value: s^2 + t^2 + 2 * c
              why: That is the variance of the sum.
            - value: s^2 + t^2 - 2 * r
              why: The cross term needs the covariance, not the correlation.
        verify: near(answer, norm([s, 0] - t * [r, sqrt(1 - r^2)])^2)
        steps:
          - title: Convert the correlation to a covariance
            text: |
              Multiply by both standard deviations: $@{r} \times @{s} \times @{t} = @{c}$.
          - title: See where the minus sign matters
            text: |
              Squaring removes it from the variance of the cost. It survives only in the cross term.
          - title: Add the three terms
            text: |
              The variance is $@{s^2} + @{t^2} - 2(@{c}) = @{s^2 + t^2 - 2 * c}$.
        takeaway: In a difference, the variances still add and only the covariance changes sign.
      - id: correlated-average
        title: Averaging related readings
        skill: 6
        kind: chain
        variants:
          - {n: 10, v: 4, r: 0.3}
          - {n: 5, v: 9, r: 0.5}
          - {n: 20, v: 25, r: 0.2}
        let:
          T: n * v + n * (n - 1) * r * v
        prompt: |
          Each of @{n} sensor readings has variance @{v}, and every two have correlation @{r}. Find the variance of their average.
        number:
          answer: round(T / n^2, 6)
          slips:
            - value: v / n
              why: That would need the readings to be uncorrelated.
        verify: near(answer, r * v + (1 - r) * v / n)
        steps:
          - title: Count the cross terms
            text: |
              There are @{n * (n - 1) / 2} pairs, each with covariance $@{r} \times @{v} = @{r * v}$.
          - title: Find the variance of the total
            text: |
              Each pair counts twice.
              $$@{n}(@{v}) + @{n * (n - 1)}(@{r * v}) = @{T}$$
          - title: Scale down to the average
            text: |
              Dividing a variable by @{n} divides its variance by @{n^2}, which gives @{T / n^2}.
        takeaway: Averaging removes independent noise, but not the noise that the readings share.
