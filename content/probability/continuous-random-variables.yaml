skills:
  - Normalize a density
  - Use a cumulative distribution function
  - Integrate to find a mean and variance
  - Work with uniform and exponential waits
  - Find normal probabilities
  - Find the density of a transformed variable
lessons:
  - id: densities
    title: Probability as Area
    cards:
      - title: Density functions
        text: |
          A continuous variable has a **density** $f$, and the probability of an interval is the area under it. Any single value has probability zero.

          A density is never negative, and its total area is 1. Its height is not a probability, and can exceed 1, as this one does.
        figures:
          - alt: The density 2x rises from 0 to 2 as x goes from 0 to 1, and the triangle under it has area 1.
            plot: |
              x 0..1.5 "x" step=0.5
              y 0..2.5 "f(x)" step=1
              axes height=130
              polygon 0,0 1,0 1,2 "Area 1" fill
      - title: The running total
        text: |
          The **cumulative distribution function**, or CDF, is $F(x) = P(X \le x)$. It climbs from 0 to 1, and its slope is the density.
          $$P(a < X \le b) = F(b) - F(a)$$
          The integration has already been done, so you only substitute. Beyond the largest possible value, the CDF stays at 1, whatever its formula said earlier.
    problems:
      - id: height-of-a-trapezoid
        title: The height of a density
        skill: 1
        variants:
          - {a: 2, b: 6}
          - {a: 4, b: 6}
          - {a: 1, b: 4}
        prompt: |
          The graph shows a probability density, which is zero elsewhere. Find $h$.
        figures:
          - alt: The density has height h from 0 to @{a}, and then falls in a straight line to zero at @{b}.
            plot: |
              x 0..7 "x" step=1
              y 0..1.3 "f(x)" bare
              line 0,1 @{a},1 @{b},0 fill
              ytick 1 "h"
        number:
          answer: 2 / (a + b)
          slips:
            - value: 1 / b
              why: That treats the whole shape as a rectangle.
        verify: near(integrate(f(x) = answer, 0, a) + integrate(g(x) = answer * (b - x) / (b - a), a, b), 1)
        steps:
          - title: Cut the shape into simple pieces
            text: |
              There is a rectangle of width @{a} and a triangle of width @{b - a}.
          - title: Add their areas
            text: |
              The triangle counts half, so the total is $@{(a + b) / 2}h$.
          - title: Make the total probability 1
            text: |
              Then $h = 1/@{(a + b) / 2} = @{2 / (a + b)}$.
        takeaway: The area under a density must be 1, whatever its height.
      - id: power-tail-constant
        title: A density with a long tail
        skill: 1
        variants:
          - {a: 2, n: 3}
          - {a: 2, n: 4}
          - {a: 5, n: 3}
        prompt: |
          A density is $c/x^@{n}$ for $x \ge @{a}$, and zero elsewhere. Find $c$.
        number:
          answer: (n - 1) * a^(n - 1)
          slips:
            - value: a^(n - 1)
              why: Integrating the power also divides by @{n - 1}.
        verify: near(integrate(f(x) = answer / x^n, a, Infinity), 1)
        steps:
          - title: Find an antiderivative
            text: |
              Raising the exponent by 1 gives $-c/(@{n - 1}x^@{n - 1})$.
          - title: Evaluate it over the whole range
            text: |
              It tends to zero at infinity, so only the lower limit contributes. The area is $c/@{(n - 1) * a^(n - 1)}$.
          - title: Set that area to 1
            text: |
              The constant is @{(n - 1) * a^(n - 1)}.
        takeaway: Integrate only over the values that the variable can take.
      - id: read-a-cdf
        title: Reading a CDF
        skill: 2
        prompt: |
          The graph shows the CDF of $X$. Match each probability to its value.
        figures:
          - alt: The CDF runs in straight lines through (0, 0), (2, 0.6), (4, 0.6), (6, 1) and (7, 1).
            plot: |
              x 0..7 "x" step=1
              y 0..1 "F(x)" step=0.2
              line 0,0 2,0.6 4,0.6 6,1 7,1
        match:
          - left: $P(X \le 3)$
            right: '0.6'
            why: It is the height of the graph at 3.
          - left: $P(2 < X < 4)$
            right: '0'
            why: The graph does not rise there.
          - left: $P(X > 5)$
            right: '0.2'
            why: The graph still has that far to climb.
          - left: $P(1 < X < 5)$
            right: '0.5'
            why: The graph rises from 0.3 to 0.8.
        steps:
          - title: Read the heights that you need
            text: |
              At 1 the CDF is 0.3. From 2 to 4 it is 0.6, and at 5 it is 0.8.
          - title: Use a rise for each interval
            text: |
              From 2 to 4 there is none, and from 1 to 5 it is $0.8 - 0.3 = 0.5$.
          - title: Handle the one-sided events
            text: |
              Up to 3 we have the height itself, 0.6. Beyond 5 we have $1 - 0.8 = 0.2$.
        takeaway: On a CDF, probability is a rise in height, not an area.
      - id: beyond-the-range
        title: An interval that overshoots
        skill: 2
        variants:
          - {L: 4, a: 3, b: 5}
          - {L: 5, a: 2, b: 7}
          - {L: 10, a: 7, b: 11}
        prompt: |
          $X$ takes values from 0 to @{L}, where its CDF is $x^2/@{L^2}$. Find $P(@{a} < X < @{b})$.
        number:
          answer: round(1 - a^2 / L^2, 6)
          slips:
            - value: (b^2 - a^2) / L^2
              why: The formula holds only up to @{L}. After that, the CDF is 1.
        verify: near(answer, integrate(f(x) = 2 * x / L^2, a, L))
        steps:
          - title: Check the ends against the range
            text: |
              The upper end is beyond every possible value, so $F(@{b}) = 1$.
          - title: Use the formula at the other end
            text: |
              There the CDF is $@{a^2}/@{L^2} = @{a^2 / L^2}$.
          - title: Take the difference
            text: |
              The probability is $1 - @{a^2 / L^2} = @{1 - a^2 / L^2}$.
        takeaway: A CDF's formula applies only inside the range stated for it.
      - id: survive-longer
        title: A claim that is already large
        skill: 2
        kind: chain
        variants:
          - {a: 1, b: 3}
          - {a: 2, b: 4}
          - {a: 3, b: 9}
        prompt: |
          The size of a claim has this CDF for $x \ge 0$.
          $$F(x) = 1 - \frac{1}{(1 + x)^2}$$
          Given that a claim exceeds @{a}, what is the probability that it is at most @{b}?
        number:
          answer: round(1 - ((1 + a) / (1 + b))^2, 6)
          slips:
            - value: 1 / (1 + a)^2 - 1 / (1 + b)^2
              why: That has not been divided by the probability of the condition.
        verify: f(x) = 2 / (1 + x)^3; near(answer, integrate(f, a, b) / integrate(f, a, Infinity))
        steps:
          - title: Find the two tail probabilities
            text: |
              A claim exceeds @{a} with probability $1/@{(1 + a)^2}$, and exceeds @{b} with probability $1/@{(1 + b)^2}$.
          - title: Condition the far tail on the near one
            text: |
              One lies inside the other, so divide: $@{(1 + a)^2}/@{(1 + b)^2} = @{((1 + a) / (1 + b))^2}$.
          - title: Switch to the event asked for
            text: |
              The claim stays at or below @{b} with probability @{1 - ((1 + a) / (1 + b))^2}.
        takeaway: Conditional questions about large values are easiest with one minus the CDF.
  - id: means-and-waits
    title: Means and Waits
    cards:
      - title: Sums become integrals
        text: |
          For a continuous variable, weight each value by the density and integrate. The same idea gives the mean of any function of it.
          $$E[g(X)] = \int g(x)\,f(x)\,dx$$
          Using $x$ gives the mean, which is the balance point of the density. The variance is still $E[X^2]$ minus the square of the mean.
      - title: Two models of waiting
        text: |
          For a **uniform** wait, the probability of an interval is its share of the total length.

          An **exponential** wait with mean $\mu$ outlasts time $t$ with probability $e^{-t/\mu}$. It is **memoryless**: however long you have waited, the time still to go has the same distribution as at the start.
    problems:
      - id: mean-of-a-ramp
        title: The mean of a falling density
        skill: 3
        variants:
          - {L: 6}
          - {L: 12}
          - {L: 18}
        let:
          c: L^2 / 2
        prompt: |
          Find the mean of a variable with density $(@{L} - x)/@{c}$ for $0 \le x \le @{L}$.
        figures:
          - alt: The density falls in a straight line from its peak at 0 to zero at @{L}.
            plot: |
              x 0..@{L} "x" step=@{L / 2}
              y 0..1.2 "f(x)" bare
              axes height=120
              line 0,1 @{L},0 fill
        number:
          answer: L / 3
          slips:
            - value: L / 2
              why: The midpoint would be right for a symmetric density.
            - value: 1
              why: That integrates the density without the factor of $x$.
        verify: near(answer, integrate(f(x) = (1 - x / L)^2, 0, L))
        steps:
          - title: Multiply the density by the value
            text: |
              The integrand is $(@{L}x - x^2)/@{c}$.
          - title: Integrate the numerator over the range
            text: |
              Its antiderivative is $@{L / 2}x^2 - x^3/3$, which gives $@{L^3 / 2} - @{L^3 / 3} = @{L^3 / 6}$.
          - title: Divide by the constant
            text: |
              The mean is $@{L^3 / 6}/@{c} = @{L / 3}$, on the side where the density is high.
        takeaway: The mean is pulled toward where the density is concentrated.
      - id: variance-of-a-power
        title: The variance of a rising density
        skill: 3
        kind: chain
        variants:
          - {k: 2, L: 4}
          - {k: 3, L: 5}
          - {k: 2, L: 8}
        let:
          m: (k + 1) * L / (k + 2)
          s: (k + 1) * L^2 / (k + 3)
        prompt: |
          A density is proportional to $x^@{k}$ from 0 to @{L}, and is zero elsewhere. Find the variance.
        number:
          answer: s - m^2
          decimals: 2
          slips:
            - value: s
              why: That is the mean of the square.
        verify: A = integrate(f(x) = x^k, 0, L); c = integrate(g(x) = x^(k + 1), 0, L) / A; near(answer, integrate(h(x) = (x - c)^2 * x^k, 0, L) / A)
        steps:
          - title: Normalize the density
            text: |
              The power has area $@{frac(L^(k + 1), k + 1)}$, so the constant in front is $@{frac(k + 1, L^(k + 1))}$.
          - title: Integrate for the mean and the mean square
            text: |
              Each extra factor of $x$ raises the power by one.
              $$\begin{aligned} @{frac(k + 1, L^(k + 1))} \times \frac{@{L}^@{k + 2}}{@{k + 2}} &= @{m} \\ @{frac(k + 1, L^(k + 1))} \times \frac{@{L}^@{k + 3}}{@{k + 3}} &= @{frac(s)} \end{aligned}$$
          - title: Combine them
            text: |
              The variance is $@{frac(s)} - @{m}^2 \approx @{fix(s - m^2, 2)}$.
        takeaway: Normalize a density before computing anything from it.
      - id: uniform-wait-continues
        title: Still waiting for a ferry
        skill: 4
        variants:
          - {T: 30, w: 10, d: 5}
          - {T: 20, w: 12, d: 6}
          - {T: 40, w: 15, d: 10}
        prompt: |
          Your wait for a ferry is uniform from 0 to @{T} minutes. After @{w} minutes, it has not come. What is the probability that it comes in the next @{d}?
        number:
          answer: d / (T - w)
          slips:
            - value: d / T
              why: A uniform wait is not memoryless, so the time already spent matters.
        verify: near((1 - w / T) * (1 - answer), 1 - (w + d) / T)
        steps:
          - title: Remove the times that are ruled out
            text: |
              The ferry must now come between minutes @{w} and @{T}.
          - title: Describe what remains
            text: |
              Those @{T - w} minutes are still equally likely.
          - title: Take the share of the length
            text: |
              The probability is $@{d}/@{T - w} = @{d / (T - w)}$.
        takeaway: A uniform variable restricted to a smaller interval is uniform on that interval.
      - id: used-component
        title: A part that has already run
        skill: 4
        variants:
          - {m: 500, w: 300, t: 700}
          - {m: 200, w: 100, t: 400}
          - {m: 800, w: 600, t: 1000}
        let:
          r: (t - w) / m
        prompt: |
          A part's lifetime is exponential, with mean @{m} hours. It has already run for @{w} hours. What is the probability that its **total** life exceeds @{t} hours?
        number:
          answer: exp(-r)
          decimals: 3
          slips:
            - value: exp(-t / m)
              why: That is the chance for a part that has not yet been switched on.
        verify: f(x) = exp(-x); near(answer, integrate(f, t / m, Infinity) / integrate(f, w / m, Infinity))
        steps:
          - title: Find how much longer it has to last
            text: |
              It needs $@{t} - @{w} = @{t - w}$ more hours.
          - title: Use the lack of memory
            text: |
              Its remaining life is exponential with the same mean, and the time needed is @{r} times that mean.
          - title: Evaluate the tail
            text: |
              The probability is $e^{-@{r}} \approx @{fix(exp(-r), 3)}$.
        takeaway: For an exponential lifetime, only the additional time matters.
      - id: warranty-from-median
        title: Setting a warranty
        skill: 4
        kind: chain
        variants:
          - {h: 60, p: 10}
          - {h: 48, p: 20}
          - {h: 100, p: 5}
        let:
          m: h / log(2)
          t: -m * log(1 - p / 100)
        prompt: |
          A device's lifetime is exponential, and half of all devices fail within @{h} months. Within how many months do @{p}% of them fail?
        number:
          answer: t
          decimals: 1
          unit: months
          slips:
            - value: -h * log(1 - p / 100)
              why: That treats the median as the mean.
            - value: h * p / 50
              why: Failures are not spread evenly over time.
        verify: near(0.5^(answer / h), 1 - p / 100)
        steps:
          - title: Get the mean from the median
            text: |
              Solving $e^{-@{h}/\mu} = 0.5$ gives a mean of $@{h}/\ln 2 \approx @{fix(m, 2)}$ months.
          - title: Write the condition on survival
            text: |
              We need $e^{-t/\mu} = @{1 - p / 100}$.
          - title: Solve for the time
            text: |
              It is $-@{fix(m, 2)}\ln(@{1 - p / 100}) \approx @{fix(t, 1)}$ months.
        takeaway: An exponential's median is only ln 2, or about 0.69, times its mean.
  - id: normal-and-transformed
    title: Normal and Transformed
    cards:
      - title: Standardize
        text: |
          If $X$ is normal with mean $\mu$ and standard deviation $\sigma$, then $Z = (X - \mu)/\sigma$ is **standard normal**. Its CDF is written $\Phi$.

          The curve is symmetric, so the area below $-z$ equals the area above $z$. That gives $\Phi(-z) = 1 - \Phi(z)$, and so tables need only positive values.
      - title: Transform through the CDF
        text: |
          To find the density of $Y = g(X)$, rewrite the event $Y \le y$ as an event about $X$. Find its probability, and then differentiate.

          If $X$ is uniform from 0 to 1 and $Y = \sqrt{X}$, then $Y \le y$ means $X \le y^2$. The CDF is $y^2$, so the density is $2y$.
    problems:
      - id: within-tolerance
        title: Bags within limits
        skill: 5
        variants:
          - {m: 500, s: 4, a: 1.5, b: 2}
          - {m: 250, s: 6, a: 0.5, b: 1.5}
          - {m: 900, s: 10, a: 1, b: 2.5}
        let:
          A: round(normalCdf(a), 4)
          B: round(normalCdf(b), 4)
        prompt: |
          Bag weights are normal, with mean @{m} g and **variance** @{s^2} g². What is the probability of a weight between @{m - a * s} g and @{m + b * s} g?

          Use $\Phi(@{a}) = @{A}$ and $\Phi(@{b}) = @{B}$.
        number:
          answer: A + B - 1
          decimals: 3
          slips:
            - value: B - A
              why: The lower limit is below the mean, so its z-score is negative.
        verify: near(answer, integrate(f(x) = exp(-(x - m)^2 / (2 * s^2)) / (s * sqrt(2 * pi)), m - a * s, m + b * s), 0.0005)
        steps:
          - title: Standardize both limits
            text: |
              The standard deviation is @{s} g, so the z-scores are $-@{a}$ and @{b}.
          - title: Use symmetry for the lower tail
            text: |
              The area below $-@{a}$ is $1 - @{A} = @{1 - A}$.
          - title: Find the area between
            text: |
              It is $@{B} - @{1 - A} \approx @{fix(A + B - 1, 3)}$.
            figures:
              - alt: The standard normal curve is shaded from minus @{a} to @{b}.
                plot: |
                  x -3..3 "z" step=1
                  y 0..0.45 hidden
                  axes height=110
                  fn exp(-x^2/2)/sqrt(2pi)
                  shade exp(-x^2/2)/sqrt(2pi) on=-@{a}..@{b}
        takeaway: Standardize with the standard deviation, and keep the sign of each z-score.
      - id: mean-from-two-tails
        title: A mean from two tails
        skill: 5
        kind: chain
        variants:
          - {lo: 40, hi: 58}
          - {lo: 112, hi: 136}
          - {lo: 7, hi: 22}
        let:
          s: (hi - lo) / 3
        prompt: |
          A normal variable is below @{lo} with probability 0.1587, and above @{hi} with probability 0.0228. Find its mean.

          Use $\Phi(1) = 0.8413$ and $\Phi(2) = 0.9772$.
        number:
          answer: lo + s
          slips:
            - value: (lo + hi) / 2
              why: The two tails are unequal, so the mean is not halfway.
            - value: hi - s
              why: The smaller tail lies further from the mean.
        verify: sd = (answer - lo) / normalInv(0.8413); near(1 - normalCdf(hi, answer, sd), 0.0228, 0.01)
        steps:
          - title: Turn each tail into a z-score
            text: |
              The lower value is at $z = -1$, and the upper one is at $z = 2$.
          - title: Find the standard deviation
            text: |
              The two values are three of them apart, so it is $(@{hi} - @{lo})/3 = @{s}$.
          - title: Step to the center
            text: |
              The mean is $@{lo} + @{s} = @{lo + s}$.
        takeaway: Two percentiles are enough to fix a normal distribution.
      - id: stretched-density
        title: A change of units
        skill: 6
        variants:
          - {a: 4, b: 3, x: 0.5}
          - {a: 5, b: 2, x: 0.8}
          - {a: 10, b: 1, x: 0.3}
        prompt: |
          $X$ has density $3x^2$ from 0 to 1. Find the density of $Y = @{a}X + @{b}$ at $y = @{a * x + b}$.
        number:
          answer: round(3 * x^2 / a, 6)
          slips:
            - value: 3 * x^2
              why: The same probability is now spread over @{a} times the width.
        verify: near(answer, slope(f(y) = ((y - b) / a)^3, a * x + b))
        steps:
          - title: Find the matching value of the original variable
            text: |
              It is $(@{a * x + b} - @{b})/@{a} = @{x}$.
          - title: Evaluate the old density there
            text: |
              That gives $3(@{x})^2 = @{3 * x^2}$.
          - title: Allow for the stretch
            text: |
              Widths grow by a factor of @{a}, so heights shrink: $@{3 * x^2}/@{a} = @{3 * x^2 / a}$.
        takeaway: Stretching a variable lowers its density by the same factor.
      - id: log-of-a-uniform
        title: The logarithm of a uniform number
        skill: 6
        kind: chain
        variants:
          - {k: 2}
          - {k: 5}
        prompt: |
          $U$ is uniform from 0 to 1. What is the density of $Y = -@{k}\ln U$ for $y > 0$?
        choice:
          right: $\frac{1}{@{k}}e^{-y/@{k}}$
          wrong:
            - text: $@{k}e^{-@{k}y}$
              why: Solving for $U$ divides $y$ by @{k}.
            - text: $1 - e^{-y/@{k}}$
              why: That is the CDF, which still has to be differentiated.
            - text: $e^{-y/@{k}}$
              why: The chain rule's factor is missing, so its area is @{k}.
        steps:
          - title: Rewrite the event in terms of the uniform number
            text: |
              Dividing by a negative reverses the inequality, so $Y \le y$ means $U \ge e^{-y/@{k}}$.
          - title: Find its probability
            text: |
              That interval has length $1 - e^{-y/@{k}}$, which is the CDF of $Y$.
          - title: Differentiate
            text: |
              The density is $\frac{1}{@{k}}e^{-y/@{k}}$, an exponential with mean @{k}.
        takeaway: A decreasing transformation turns a lower tail into an upper one.
      - id: square-folds-over
        title: A square that folds the range
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 7, r: 2}
          - {a: 2, b: 3, r: 1}
          - {a: 6, b: 14, r: 5}
        prompt: |
          $X$ is uniform from $-@{a}$ to @{b}. Find the density of $Y = X^2$ at $y = @{r^2}$.
        number:
          answer: 1 / ((a + b) * r)
          slips:
            - value: 1 / (2 * (a + b) * r)
              why: Both @{r} and $-@{r}$ have this square.
        verify: near(answer, slope(f(y) = (min(b, sqrt(y)) - max(-a, -sqrt(y))) / (a + b), r^2))
        steps:
          - title: Find all the values with a small enough square
            text: |
              Near $y = @{r^2}$, they run from $-\sqrt{y}$ to $\sqrt{y}$, and both ends are inside the range of $X$.
          - title: Write the CDF
            text: |
              It is that interval's share of the length, $2\sqrt{y}/@{a + b}$.
          - title: Differentiate and substitute
            text: |
              The density is $1/(@{a + b}\sqrt{y})$, which here is @{1 / ((a + b) * r)}.
        takeaway: When two inputs give the same output, both add to its density.
