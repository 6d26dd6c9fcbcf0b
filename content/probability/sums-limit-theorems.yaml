skills:
  - Find expected counts with indicators
  - Identify sums by their generating functions
  - Bound tails with Markov and Chebyshev
  - Apply the law of large numbers
  - Apply the central limit theorem
  - Use a continuity correction
lessons:
  - id: adding-variables
    title: Adding Random Variables
    cards:
      - title: Count with indicators
        text: |
          An **indicator** is 1 if some event happens and 0 if not, so its mean is that event's probability.

          Any count is a sum of indicators, and means add even when the events are dependent. Each card in a hand of 13 is an ace with probability $1/13$, so you expect exactly one ace.
      - title: Moment generating functions
        text: |
          The **MGF** $M(t) = E[e^{tX}]$ identifies a distribution. Adding independent variables multiplies their MGFs, and scaling a variable by $a$ replaces $t$ with $at$.

          | Family | MGF |
          |---|---|
          | Binomial | $(1 - p + pe^t)^n$ |
          | Poisson | $e^{\lambda(e^t - 1)}$ |
          | Normal | $e^{\mu t + \sigma^2t^2/2}$ |
          | Gamma | $(1 - \theta t)^{-k}$ |

          An exponential with mean $\theta$ is a gamma with $k = 1$. If a product fits one of these patterns, you have found the distribution of the sum.
    problems:
      - id: pattern-in-tosses
        title: A pattern in a row of tosses
        skill: 1
        variants:
          - {n: 20, p: 0.5}
          - {n: 12, p: 0.6}
          - {n: 52, p: 0.2}
        let:
          q: p^2 * (1 - p)
        prompt: |
          A coin with probability @{p} of heads is tossed @{n} times. How many times do you expect HTH to appear on three consecutive tosses? Appearances may overlap.
        number:
          answer: round((n - 2) * q, 6)
          slips:
            - value: n * q
              why: The pattern cannot start on either of the last two tosses.
        verify: near(answer, iterate(f(x) = [p, x[1] * (1 - p), x[3] + x[2] * p], [0, 0, 0], n)[3])
        steps:
          - title: Use one indicator for each starting place
            text: |
              The pattern can begin at any toss from 1 to @{n - 2}.
          - title: Find the mean of one indicator
            text: |
              It is $@{p} \times @{1 - p} \times @{p} = @{q}$.
          - title: Add the means
            text: |
              Overlaps make the indicators dependent, but the total is still $@{n - 2} \times @{q} = @{(n - 2) * q}$.
        takeaway: Expectations add whether or not the terms are independent.
      - id: distinct-stickers
        title: Different stickers collected
        skill: 1
        kind: chain
        variants:
          - {d: 10, n: 8}
          - {d: 6, n: 6}
          - {d: 20, n: 15}
        let:
          q: (1 - 1 / d)^n
        prompt: |
          Each pack holds one of @{d} kinds of sticker, independently and with equal chances. How many different kinds do you expect to have after @{n} packs?
        number:
          answer: d * (1 - q)
          decimals: 2
          slips:
            - value: d * q
              why: That is the expected number of kinds still missing.
        verify: near(answer, iterate(f(x) = x + (d - x) / d, 0, n))
        steps:
          - title: Choose what the indicators stand for
            text: |
              Give one to each kind, set to 1 if that kind turns up at all.
          - title: Find the chance for one kind
            text: |
              It is absent only if every pack misses it.
              $$1 - \left(\frac{@{d - 1}}{@{d}}\right)^@{n} \approx @{fix(1 - q, 4)}$$
          - title: Sum over the kinds
            text: |
              You expect $@{d} \times @{fix(1 - q, 4)} \approx @{fix(d * (1 - q), 2)}$.
        takeaway: Attach the indicators to the things being counted, not to the trials.
      - id: color-changes
        title: Changes of color in a row
        skill: 1
        kind: chain
        variants:
          - {r: 6, b: 4}
          - {r: 5, b: 15}
          - {r: 9, b: 6}
        let:
          n: r + b
        prompt: |
          You shuffle @{r} red cards and @{b} blue cards into a row. What is the expected number of neighboring pairs whose colors differ?
        number:
          answer: 2 * r * b / n
          slips:
            - value: (n - 1) * 2 * r * b / n^2
              why: Two neighboring cards are drawn without replacement.
        run:
          python: |
            from itertools import combinations
            c = [sum((k in s) != (k + 1 in s) for k in range(@{r + b - 1})) for s in map(set, combinations(range(@{r + b}), @{r}))]
            print(sum(c) / len(c))
        steps:
          - title: Count the places where a change can occur
            text: |
              A row of @{n} cards has @{n - 1} neighboring pairs.
          - title: Find the chance of a change at one place
            text: |
              Either color may come first.
              $$2 \times \frac{@{r}}{@{n}} \times \frac{@{b}}{@{n - 1}} = @{frac(2 * r * b, n * (n - 1))}$$
          - title: Total the indicators
            text: |
              Multiplying by @{n - 1} gives @{2 * r * b / n}.
        takeaway: In a shuffle, any two fixed positions behave like the first two draws.
      - id: families-of-sums
        title: The family of a sum
        skill: 2
        prompt: |
          Two independent variables are added. Match them to the distribution of their sum.
        match:
          - left: Poisson with mean 2, and with mean 5
            right: Poisson
            why: The exponents add to $7(e^t - 1)$.
          - left: Two exponentials, each with mean 3
            right: Gamma
            why: The product is $(1 - 3t)^{-2}$.
          - left: Binomials with 4 and 6 trials, both with $p = 0.3$
            right: Binomial
            why: The bases agree, so the powers add.
          - left: Binomials with 5 trials, with $p = 0.2$ and $p = 0.6$
            right: None of these families
            why: Different bases cannot merge into one such power.
        steps:
          - title: Multiply the two MGFs in each case
            text: |
              Independence allows this. The Poisson pair gives $e^{7(e^t - 1)}$, which is Poisson again.
          - title: Combine powers that share a base
            text: |
              That gives $(1 - 3t)^{-2}$, a gamma, and $(0.7 + 0.3e^t)^{10}$, a binomial.
          - title: Examine the product that does not simplify
            text: |
              As a polynomial in $e^t$, the last one has two different roots. A binomial MGF has only one.
        takeaway: A family is closed under addition only when its MGFs multiply into the same form.
      - id: mgf-of-a-combination
        title: A combination of two variables
        skill: 2
        kind: chain
        variants:
          - {m: 3, a: 2, n: 4, b: 5, k: 2}
          - {m: 5, a: 3, n: 2, b: 4, k: 3}
          - {m: 2, a: 4, n: 3, b: 2, k: 4}
        prompt: |
          Independent $X$ and $Y$ have MGFs $e^{@{m}t + @{a}t^2}$ and $e^{@{n}t + @{b}t^2}$. The variable $@{k}X - Y$ is normal. What are its parameters?
        choice:
          show: 'Mean @{it[1]}, variance @{it[2]}'
          right: {value: '[k * m - n, 2 * (k^2 * a + b)]'}
          wrong:
            - value: '[k * m - n, k^2 * a + b]'
              why: The coefficient of $t^2$ is only half of the variance.
            - value: '[k * m - n, 2 * (k^2 * a - b)]'
              why: Squaring $-t$ removes the minus sign.
            - value: '[k * m + n, 2 * (k^2 * a + b)]'
              why: That is the distribution of $@{k}X + Y$.
        verify: K(t) = m * k * t + a * (k * t)^2 - n * t + b * t^2; near(answer[1], slope(K, 0)) and near(answer[2], slope(K, 0, 2), 0.0001)
        steps:
          - title: Put each multiplier inside its own MGF
            text: |
              Replacing $t$ by $@{k}t$ and by $-t$ gives the exponents $@{k * m}t + @{k^2 * a}t^2$ and $-@{n}t + @{b}t^2$.
          - title: Multiply the MGFs
            text: |
              The exponents add up to $@{k * m - n}t + @{k^2 * a + b}t^2$.
          - title: Match the normal pattern
            text: |
              The mean is @{k * m - n}, and the variance is twice @{k^2 * a + b}, or @{2 * (k^2 * a + b)}.
        takeaway: A linear combination of independent normal variables is normal.
  - id: bounds-and-averages
    title: Bounds and Averages
    cards:
      - title: Limits from very little
        text: |
          **Markov's inequality** needs only the mean of a nonnegative variable.
          $$P(X \ge a) \le \frac{E[X]}{a}$$
          **Chebyshev's inequality** uses the variance as well, and limits both tails together.
          $$P(|X - \mu| \ge d) \le \frac{\sigma^2}{d^2}$$
          They hold for every shape of distribution, so they are often far above the true probability.
      - title: The law of large numbers
        text: |
          The average of many independent copies of a variable settles toward its mean, provided that the mean is finite. If each of $n$ copies has a finite variance $\sigma^2$, their average has variance $\sigma^2/n$.

          Nothing corrects an early run of luck. Later trials do not remember it, and it simply becomes a smaller and smaller part of the whole.
    problems:
      - id: markov-with-a-floor
        title: Slow deliveries
        skill: 3
        kind: chain
        variants:
          - {lo: 2, m: 5, a: 14}
          - {lo: 3, m: 4, a: 8}
          - {lo: 1, m: 4, a: 21}
        prompt: |
          A delivery never takes less than @{plural(lo, "day")}, and its mean time is @{m} days. What is the largest possible probability that it takes @{a} days or more?
        number:
          answer: (m - lo) / (a - lo)
          slips:
            - value: m / a
              why: That bound could be reached only if some deliveries took no time.
        verify: near(answer * a + (1 - answer) * lo, m)
        steps:
          - title: Measure from the smallest possible value
            text: |
              The extra time is nonnegative, with mean @{m - lo}. A slow delivery has at least @{a - lo} extra days.
          - title: Apply Markov's inequality
            text: |
              The probability is at most $@{m - lo}/@{a - lo} = @{(m - lo) / (a - lo)}$.
          - title: Check that the bound can be reached
            text: |
              It is, if every delivery takes exactly @{lo} or exactly @{a} days.
        takeaway: Shifting a variable so that it starts at zero sharpens Markov's bound.
      - id: guaranteed-middle
        title: A guarantee about output
        skill: 3
        variants:
          - {m: 100, s: 4, d: 10}
          - {m: 60, s: 3, d: 15}
          - {m: 250, s: 5, d: 20}
        prompt: |
          Daily output has mean @{m} and standard deviation @{s}. What lower bound does Chebyshev's inequality give for the probability that it is strictly between @{m - d} and @{m + d}?
        number:
          answer: round(1 - s^2 / d^2, 6)
          slips:
            - value: s^2 / d^2
              why: That is the upper bound for falling outside.
            - value: 1 - s / d
              why: The ratio has to be squared.
        verify: near(dot([(1 - answer) / 2, answer, (1 - answer) / 2], [-d, 0, d].^2), s^2)
        steps:
          - title: Describe the interval by its distance from the mean
            text: |
              Falling outside means missing @{m} by at least @{d}.
          - title: Bound the chance of that
            text: |
              It is at most $@{s}^2/@{d}^2 = @{s^2 / d^2}$.
          - title: Turn it into a guarantee for the inside
            text: |
              At least @{1 - s^2 / d^2} of the probability lies between the limits.
        takeaway: An upper bound on the tails is a lower bound on the middle.
      - id: after-a-lucky-start
        title: After a lucky start
        skill: 4
        variants:
          - {h: 70}
          - {h: 65}
        prompt: |
          A coin known to be fair gives @{h} heads in its first 100 tosses. It is then tossed a million more times. The **lead** is the number of heads minus the number of tails. What should you expect over all the tosses?
        choice:
          right: Nearly 50% heads, with a mean lead of @{2 * h - 100}
          wrong:
            - text: Nearly 50% heads, with a mean lead of zero
              why: Erasing the lead would need the later tosses to favor tails.
            - text: Nearly @{h}% heads, with a lead that keeps growing
              why: The coin is known to be fair, so the early rate does not continue.
            - text: Nearly @{(h + 50) / 2}% heads, between the two rates
              why: That gives 100 tosses as much weight as a million.
        steps:
          - title: Consider the new tosses on their own
            text: |
              They are independent of the start, so they bring 500,000 of each side on average.
          - title: Add what has already happened
            text: |
              Heads led by $@{h} - @{100 - h} = @{2 * h - 100}$, and that is still the expected lead.
          - title: Look at the proportion
            text: |
              Spread over a million tosses, that lead is negligible, so the share is nearly 50%.
        takeaway: Averages settle because early luck is diluted, not because it is paid back.
      - id: average-of-squares
        title: The long-run average area
        skill: 4
        variants:
          - {a: 1, b: 4}
          - {a: 2, b: 5}
          - {a: 3, b: 9}
        prompt: |
          A machine cuts square tiles. Their sides are independent, and uniform from @{a} cm to @{b} cm. What does the average area approach as more tiles are cut?
        number:
          answer: (b^3 - a^3) / (3 * (b - a))
          unit: cm²
          slips:
            - value: ((a + b) / 2)^2
              why: That is the area of a tile with the average side.
        verify: near(answer, ((a + b) / 2)^2 + (b - a)^2 / 12)
        steps:
          - title: Identify what is being averaged
            text: |
              The areas are independent copies of $X^2$, so their average tends to $E[X^2]$.
          - title: Set up that mean
            text: |
              The density is $1/@{b - a}$, and $x^2$ integrates to $x^3/3$.
          - title: Evaluate it
            text: |
              The limit, in square centimeters, is
              $$\frac{@{b^3} - @{a^3}}{3 \times @{b - a}} = @{(b^3 - a^3) / (3 * (b - a))}$$
        takeaway: The law of large numbers applies to any function of the trials that has a finite mean.
      - id: long-run-growth
        title: A gamble repeated many times
        skill: 4
        kind: chain
        variants:
          - {u: 1.6, d: 0.5}
          - {u: 1.5, d: 0.6}
          - {u: 1.8, d: 0.4}
        let:
          m: (log(u) + log(d)) / 2
        prompt: |
          Each round independently multiplies a balance by @{u} or by @{d}, with equal chances. After $n$ rounds, the overall multiplier is $W_n$. What does $W_n^{1/n}$ approach?
        number:
          answer: exp(m)
          decimals: 3
          slips:
            - value: (u + d) / 2
              why: That is the growth of the mean, which is driven by rare lucky runs.
        verify: near(answer^100, iterate(f(x) = x * u * d, 1, 50))
        steps:
          - title: Turn the product into an average
            text: |
              The logarithm of $W_n^{1/n}$ is the average of the logarithms of the multipliers.
          - title: Apply the law of large numbers
            text: |
              That average tends to its mean.
              $$\frac{\ln @{u} + \ln @{d}}{2} \approx @{fix(m, 4)}$$
          - title: Undo the logarithm
            text: |
              The limit is $e^{@{fix(m, 4)}} \approx @{fix(exp(m), 3)}$. It is below 1, so the balance almost surely dwindles.
        takeaway: Long-run compound growth depends on the mean logarithm, not on the mean multiplier.
  - id: the-bell-appears
    title: The Bell Appears
    cards:
      - title: The central limit theorem
        text: |
          Add many independent copies of a variable with mean $\mu$ and finite standard deviation $\sigma$. Whatever its shape, the sum is roughly normal.

          The sum of $n$ copies has mean $n\mu$ and standard deviation $\sigma\sqrt{n}$. Their average has mean $\mu$ and standard deviation $\sigma/\sqrt{n}$. Standardize, and then use the normal CDF $\Phi$.
      - title: Half a unit on each side
        text: |
          A binomial count is a sum too, with mean $np$ and variance $np(1 - p)$. But it takes only whole values, while the normal curve is continuous.

          The **continuity correction** treats each whole number as a bar of width 1. So "at most 7" runs up to 7.5, and "below 7" stops at 6.5.
    problems:
      - id: overloaded-lift
        title: A load of boxes
        skill: 5
        variants:
          - {n: 36, m: 20, s: 4, z: 1.5}
          - {n: 49, m: 30, s: 5, z: 2}
          - {n: 100, m: 12, s: 3, z: 1}
        let:
          C: n * m + z * s * sqrt(n)
        prompt: |
          Box masses are independent, with mean @{m} kg and standard deviation @{s} kg. Estimate the probability that @{n} boxes total more than @{C} kg.

          At 1, 1.5 and 2, $\Phi$ is 0.8413, 0.9332 and 0.9772.
        number:
          answer: 1 - normalCdf(z)
          decimals: 3
          slips:
            - value: normalCdf(z)
              why: That is the chance of staying under the limit.
        verify: near(answer, 1 - normalCdf(m + z * s / sqrt(n), m, sqrt(s^2 / n)))
        steps:
          - title: Find the center and spread of the total
            text: |
              Its mean is @{n * m} kg. Variances add, so its standard deviation is $@{s}\sqrt{@{n}} = @{s * sqrt(n)}$ kg.
          - title: Standardize the limit
            text: |
              The z-score is $(@{C} - @{n * m})/@{s * sqrt(n)} = @{z}$.
          - title: Take the upper tail of the normal curve
            text: |
              It is $1 - @{fix(normalCdf(z), 4)} \approx @{fix(1 - normalCdf(z), 3)}$.
        takeaway: The spread of a sum grows only with the square root of the number of terms.
      - id: ahead-after-many-bets
        title: Ahead after many games
        skill: 5
        kind: chain
        variants:
          - {w: 3, p: 0.2, n: 64}
          - {w: 3, p: 0.2, n: 256}
          - {w: 7, p: 0.1, n: 324}
        let:
          m: w * p - (1 - p)
          s: (w + 1) * sqrt(p * (1 - p))
          z: round(-m * sqrt(n) / s, 6)
        prompt: |
          Each game independently wins @{w} points with probability @{p}, and otherwise loses 1. With no continuity correction, estimate the probability of a positive total after @{n} games.

          At 1, 1.5 and 2, $\Phi$ is 0.8413, 0.9332 and 0.9772.
        number:
          answer: 1 - normalCdf(z)
          decimals: 3
          slips:
            - value: normalCdf(z)
              why: The mean is negative, so a positive total is the smaller tail.
        verify: near(answer, 1 - normalCdf(n / (w + 1), n * p, sqrt(n * p * (1 - p))))
        steps:
          - title: Summarize one game
            text: |
              Its mean is @{m} and its mean square is @{w^2 * p + 1 - p}. So its variance is @{s^2}, and its standard deviation is @{s}.
          - title: Scale up to the total
            text: |
              The mean becomes @{n * m}, and the standard deviation becomes $@{s}\sqrt{@{n}} = @{s * sqrt(n)}$.
          - title: Find the tail above zero
            text: |
              Zero has a z-score of @{z}, which leaves about @{fix(1 - normalCdf(z), 3)}.
        takeaway: A small disadvantage grows faster than the spread, so it wins in the end.
      - id: where-to-cut
        title: Correcting four events
        skill: 6
        variants:
          - {k: 30}
          - {k: 45}
        prompt: |
          A normal variable $Y$ approximates a whole-number count. Match each event about the count to its continuity-corrected version.
        match:
          - left: At least @{k}
            right: $Y > @{k - 0.5}$
            why: It includes the whole bar for @{k}.
          - left: More than @{k}
            right: $Y > @{k + 0.5}$
            why: It starts with the bar for @{k + 1}.
          - left: At most @{k}
            right: $Y < @{k + 0.5}$
            why: It ends after the bar for @{k}.
          - left: Fewer than @{k}
            right: $Y < @{k - 0.5}$
            why: It ends after the bar for @{k - 1}.
        steps:
          - title: Picture the bar at the boundary
            text: |
              The value @{k} occupies the interval from @{k - 0.5} to @{k + 0.5}.
          - title: Cover the whole bar when it is included
            text: |
              "At least" starts at its left edge, and "at most" ends at its right edge.
          - title: Stay clear of it when it is excluded
            text: |
              "More than" starts at its right edge, and "fewer than" ends at its left edge.
        takeaway: Decide whether the boundary value is included, and move the cut to match.
      - id: enough-replies
        title: Enough replies to a survey
        skill: 6
        variants:
          - {n: 100, p: 0.5, k: 56}
          - {n: 100, p: 0.2, k: 23}
          - {n: 150, p: 0.4, k: 68}
        let:
          s: sqrt(n * p * (1 - p))
          z: (k - 0.5 - n * p) / s
          h: 0.5 / s
        prompt: |
          Each of @{n} people replies independently with probability @{p}. Use a normal curve with a continuity correction to estimate the probability of at least @{k} replies.

          | $z$ | $\Phi(z)$ |
          |---|---|
          | @{fix(z, 3)} | @{fix(normalCdf(z), 4)} |
          | @{fix(z + h, 3)} | @{fix(normalCdf(z + h), 4)} |
          | @{fix(z + 2 * h, 3)} | @{fix(normalCdf(z + 2 * h), 4)} |
        number:
          answer: 1 - normalCdf(z)
          decimals: 3
          slips:
            - value: 1 - normalCdf(z + h)
              why: That cuts the bar for @{k} in half.
            - value: 1 - normalCdf(z + 2 * h)
              why: That leaves out @{k} itself.
        verify: near(answer, 1 - binomialCdf(k - 1, n, p), 0.03)
        steps:
          - title: Fit the normal curve
            text: |
              The mean is @{n * p}, and the standard deviation is $\sqrt{@{n}(@{p})(@{1 - p})} = @{s}$.
          - title: Standardize the corrected boundary
            text: |
              Including @{k} means starting from @{k - 0.5}.
              $$z = \frac{@{k - 0.5} - @{n * p}}{@{s}} = @{z}$$
          - title: Take the area above it
            text: |
              It is $1 - @{fix(normalCdf(z), 4)} \approx @{fix(1 - normalCdf(z), 3)}$.
        takeaway: Apply the half-unit shift before standardizing.
      - id: exactly-the-mean
        title: Hitting the mean exactly
        skill: 6
        kind: chain
        variants:
          - {n: 100}
          - {n: 400}
          - {n: 64}
        let:
          s: sqrt(n) / 2
        prompt: |
          Estimate the probability of exactly @{n / 2} heads in @{n} tosses of a fair coin. Near zero, the standard normal density is about 0.399.
        number:
          answer: 0.399 / s
          decimals: 3
          slips:
            - value: 0
              why: A single value of the count corresponds to an interval of width 1.
            - value: 0.399 / (2 * s)
              why: The interval extends half a unit on both sides.
        verify: near(answer, binomialPmf(n / 2, n, 0.5), 0.01)
        steps:
          - title: Replace the single value by its bar
            text: |
              It runs from @{n / 2 - 0.5} to @{n / 2 + 0.5}, centered on the mean.
          - title: Find its width in standard units
            text: |
              The standard deviation is $\sqrt{@{n}/4} = @{s}$, so the width is @{1 / s}.
          - title: Estimate the area of that thin strip
            text: |
              Height times width gives $0.399 \times @{1 / s} \approx @{fix(0.399 / s, 3)}$.
        takeaway: With more trials the proportion settles, but even the likeliest exact count becomes rare.
