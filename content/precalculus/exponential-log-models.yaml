skills:
  - Connect shifted and reflected exponentials and logarithms with their graphs
  - Build an exponential model from two measurements
  - Find doubling times and half-lives
  - Find the ceiling and the midpoint of logistic growth
  - Compare quantities on decibel and pH scales
  - Read a growth law from a semilog or log-log plot
lessons:
  - id: graphs-and-fitting
    title: Graphs and Fitting
    cards:
      - title: Start from the asymptote
        text: |
          The graph of $y = a \cdot b^x + k$ levels off at one end toward the **horizontal** asymptote $y = k$. Its $y$-intercept is $a + k$.

          The graph of $y = \log_b(x - h)$ has the **vertical** asymptote $x = h$. It is 0 where the inside is 1, and 1 where the inside is $b$, because $\log_b u = v$ means $b^v = u$. It rises if $b > 1$ and falls if $0 < b < 1$.

          Replacing $x$ with $-x$ reflects a graph in the $y$-axis. A minus sign in front of the whole function reflects it in the $x$-axis.
        figures:
          - alt: The graph of 2 to the x, plus 1, levels off toward the dashed line y = 1 on the left and passes through (0, 2).
            plot: |
              x -4..3 "x" step=1
              y 0..6 "y" step=1
              axes height=130
              fn 2^x + 1 "2^x + 1"
              hline 1
              point 0,2
      - title: Divide two measurements
        text: |
          In the model $y = a \cdot b^x$, equal steps in $x$ multiply $y$ by equal factors. Dividing two values cancels $a$ and reveals $b$.

          For the points $(1, 6)$ and $(4, 48)$, three steps multiply $y$ by 8. So $b^3 = 8$ and $b = 2$. Going back one step from 6 gives $a = 3$.

          If the graph levels off at $k$ instead of 0, it is the **gap** $y - k$ that changes by equal factors. Subtract $k$ before dividing.
    problems:
      - id: three-curves
        title: Formulas for three curves
        skill: 1
        prompt: |
          Match each curve to its formula.
        figures:
          - alt: Curve P falls through (0, −1) and levels off toward y = −2 on the right. Curve Q is level near y = 2 on the left and falls through (0, 1). Curve R rises through (0, 1) and levels off toward y = 2 on the right.
            plot: |
              x -4..4 "x" step=1
              y -3..4 "y" step=1
              axes height=200
              fn 2^(-x) - 2 "P" at=3.5
              fn 2 - 2^x "Q" dashed at=-3.5
              fn 2 - 2^(-x) "R" dotted at=3.5
        match:
          - left: Curve P
            right: $y = 2^{-x} - 2$
            why: It stays above $y = -2$ and approaches that line on the right.
          - left: Curve Q
            right: $y = 2 - 2^x$
            why: The power $2^x$ fades on the left, so the curve levels off at 2 there.
          - left: Curve R
            right: $y = 2 - 2^{-x}$
            why: The power $2^{-x}$ fades on the right, so the curve levels off at 2 there.
        steps:
          - title: Find the level that each curve approaches
            text: |
              Where the power fades to 0, only the constant is left. P alone levels off at $-2$, so it is $2^{-x} - 2$.
          - title: See at which end the others level off
            text: |
              Q flattens on the left, where $2^x$ is tiny, so it is $2 - 2^x$. R flattens on the right, where $2^{-x}$ is tiny.
          - title: Confirm with an intercept
            text: |
              At $x = 1$, we get $2 - 2^1 = 0$, and Q does cross the axis there.
        takeaway: The constant gives an exponential's asymptote, and the sign of the exponent tells you which end approaches it.
      - id: start-from-two-counts
        title: A starting value from two counts
        skill: 2
        variants:
          - {s: 2, t: 5, P: 360, Q: 1215}
          - {s: 2, t: 5, P: 450, Q: 12150}
          - {s: 3, t: 5, P: 1000, Q: 6250}
        let:
          b: round((Q / P)^(1 / (t - s)), 6)
        prompt: |
          A yeast culture grows exponentially. It has @{commas(P)} cells after @{s} days and @{commas(Q)} cells after @{t} days. How many cells did it have at the start?
        number:
          answer: round(P / b^s, 6)
          slips:
            - value: P / b
              why: That goes back only one day. The first count was taken @{s} days after the start.
            - value: P^2 / Q
              why: That divides by the growth over @{t - s} days, but the start is @{s} days before the first count.
        verify: near(log(P / answer) / s, log(Q / answer) / t)
        steps:
          - title: Divide the counts to remove the unknown start
            text: |
              With $N = a \cdot b^t$, the counts are @{t - s} daily factors apart.
              $$b^@{t - s} = \frac{@{Q}}{@{P}} = @{Q / P}$$
          - title: Find the factor for one day
            text: |
              Take the @{t - s == 2 ? "positive square" : "cube"} root. Since $@{b}^@{t - s} = @{Q / P}$, we have $b = @{b}$.
          - title: Work back to day zero
            text: |
              Each day backward divides by @{b}.
              $$a = \frac{@{P}}{@{b}^@{s}} = @{round(P / b^s, 6)}$$
        takeaway: A ratio of two measurements gives the growth factor, and either measurement then gives the starting value.
      - id: base-from-a-graph
        title: The base of a shifted logarithm
        skill: 1
        kind: chain
        variants:
          - {h: -3, k: 1, X: 6, Y: 3}
          - {h: -2, k: 1, X: 6, Y: 4}
          - {h: -2, k: 1, X: 2, Y: -1}
        let:
          n: Y - k
          d: X - h
          b: round(d^(1 / n), 6)
        prompt: |
          The graph shows $y = \log_b(x - h) + k$, with its asymptote and two of its points. What is the base $b$?
        figures:
          - alt: A logarithmic curve has the vertical asymptote x = @{h} and passes through (@{h + 1}, @{k}) and (@{h + d}, @{k + n}).
            plot: |
              x -4..7 "x" step=1
              y -3..5 "y" step=1
              axes height=190
              fn log(x + @{-h})/log(@{b}) + @{k} on=@{h + 0.005}..7
              vline @{h}
              point @{h + 1},@{k}
              point @{h + d},@{k + n}
        number:
          answer: b
          slips:
            - value: d
              why: That is the far point's distance from the asymptote. It equals $b^@{n}$, since the logarithm is $@{n}$ there.
            - value: d / n
              why: That divides @{d} by $@{n}$, but the $@{n}$ is an exponent of the base, not a factor.
        verify: 'answer > 0 and near(log(X - h, answer) + k, Y)'
        steps:
          - title: Read the horizontal shift from the asymptote
            text: |
              The inside of the logarithm is 0 at $x = @{h}$, so it is $x + @{-h}$.
          - title: Use the point at which the inside is one
            text: |
              At $(@{h + 1}, @{k})$, the logarithm is 0 in any base. So $k = @{k}$.
          - title: Turn the other point into a power
            text: |
              The point $(@{h + d}, @{k + n})$ gives $\log_b @{d} + @{k} = @{k + n}$, so $\log_b @{d} = @{n}$.
              $$b^@{n} = @{d}$$
              A base is positive, and $@{b}^@{n} = @{d}$, so $b = @{b}$.
        takeaway: Measure a logarithm's inputs from its asymptote, and its heights from the point one unit away from it.
      - id: exponential-above-a-floor
        title: Extending a shifted exponential
        skill: 1
        kind: chain
        variants:
          - {k: 2, a: 1, b: 3, n: 4}
          - {k: 1, a: 3, b: 2, n: 5}
          - {k: 3, a: 1, b: 4, n: 3}
        prompt: |
          The graph shows $f(x) = a \cdot b^x + k$, with its asymptote and two of its points. What is $f(@{n})$?
        figures:
          - alt: A rising exponential curve has the horizontal asymptote y = @{k} and passes through (0, @{a + k}) and (1, @{a * b + k}).
            plot: |
              x -3..2 "x" step=1
              y 0..8 "y" step=1
              axes height=190
              fn @{a}*@{b}^x + @{k}
              hline @{k}
              point 0,@{a + k}
              point 1,@{a * b + k}
        number:
          answer: a * b^n + k
          slips:
            - value: a * b^n
              why: That is the gap above the asymptote. The @{k} must be added back.
            - value: (a + k) * b^n + k
              why: That takes the $y$-intercept as $a$. The intercept is $a + k$.
            - value: (a + k) * ((a * b + k) / (a + k))^n
              why: That uses the ratio of the two heights. It is the gaps above the asymptote that grow by a fixed factor.
        verify: 'answer == a + k + sumOf("(a * b - a) * b^x", 0, n - 1)'
        steps:
          - title: Measure both points from the asymptote
            text: |
              The curve levels off at $k = @{k}$. The heights @{a + k} and @{a * b + k} lie @{a} and @{a * b} above that.
          - title: Find the start and the factor of that gap
            text: |
              The gap at $x = 0$ is $a = @{a}$. One step multiplies it by $b = @{a * b}/@{a} = @{b}$.
          - title: Grow the gap and add the level back
            text: |
              There are @{n} steps from $x = 0$.
              $$f(@{n}) = @{a} \times @{b}^@{n} + @{k} = @{a * b^n + k}$$
        takeaway: In a shifted exponential, it is the distance from the asymptote that grows by a constant factor.
      - id: cooling-soup
        title: Predicting the temperature of soup
        skill: 2
        kind: chain
        variants:
          - {R: 20, A: 90, B: 62, s: 10, t: 25}
          - {R: 22, A: 82, B: 67, s: 6, t: 21}
          - {R: 18, A: 98, B: 74, s: 8, t: 20}
        let:
          q: (B - R) / (A - R)
          G: (A - R) * q^(t / s)
        prompt: |
          A bowl of soup in a room at @{R} °C cools from @{A} °C to @{B} °C in @{s} minutes. The difference between its temperature and the room's decays exponentially. What is its temperature @{t} minutes after it began to cool?
        number:
          answer: R + G
          decimals: 1
          unit: °C
          slips:
            - value: A * (B / A)^(t / s)
              why: That lets the temperature itself decay toward 0 °C. It can fall only toward the room's.
            - value: G
              why: That is how far the soup is above room temperature. Add the room's @{R} °C.
            - value: A - (A - B) * t / s
              why: That keeps up the opening rate of cooling. The soup cools more slowly as it nears room temperature.
        verify: 'near(answer, ode(f(u, y) = log((B - R) / (A - R)) / s * (y - R), 0, A, t), 0.0001)'
        steps:
          - title: Turn both readings into differences from the room
            text: |
              The soup starts $@{A} - @{R} = @{A - R}$ degrees above the room, and is later $@{B} - @{R} = @{B - R}$ degrees above it.
          - title: Fit an exponential to those differences
            text: |
              Every @{s} minutes multiplies the difference by $@{B - R}/@{A - R} = @{q}$.
              $$D(t) = @{A - R} \times @{q}^{t/@{s}}$$
          - title: Evaluate and return to a temperature
            text: |
              In @{t} minutes there are @{t / s} such periods.
              $$@{A - R} \times @{q}^{@{t / s}} \approx @{fix(G, 1)}$$
              Adding the room's @{R} °C gives @{fix(R + G, 1)} °C.
        takeaway: Fit the exponential to the quantity that really approaches zero, and convert back at the end.
  - id: doubling-and-leveling-off
    title: Doubling and Leveling Off
    cards:
      - title: The time to double or halve
        text: |
          An exponential takes the same time to double from any starting value. To find this **doubling time**, set the growth factor equal to 2 and take logarithms, using $\ln(b^t) = t\ln b$.

          A quantity that gains 10% a year is multiplied by 1.1 each year. Solving $1.1^t = 2$ gives
          $$t = \frac{\ln(2)}{\ln(1.1)} \approx 7.27\ \text{years}$$
          For decay, set the factor equal to $\tfrac12$ to get the **half-life**. A loss of 10% a year is a factor of 0.9.
      - title: Growth with a ceiling
        text: |
          A **logistic** model has the form
          $$P(t) = \frac{L}{1 + Ae^{-kt}}$$
          As the exponential fades, $P$ approaches its **limiting value** $L$. Growth is fastest at the **midpoint**, where $P = L/2$, which is when $Ae^{-kt} = 1$.

          Here $L = 100$, $A = 9$ and $k = 1$. The curve starts at $100/10 = 10$, and reaches its midpoint when $e^t = 9$, at $t \approx 2.2$.
        figures:
          - alt: An S-shaped curve starts at 10, is steepest at a height of 50 when t is about 2.2, and levels off toward 100.
            plot: |
              x 0..7 "t" step=1
              y 0..125 "P" step=25
              axes height=140
              fn 100/(1 + 9*exp(-x))
              hline 100
              point log(9),50 "midpoint" right
    problems:
      - id: half-life-from-a-percent
        title: A half-life from an hourly loss
        skill: 3
        variants:
          - {p: 12}
          - {p: 20}
          - {p: 7}
        let:
          b: 1 - p / 100
        prompt: |
          The amount of a medicine in the blood falls by @{p}% each hour. What is its half-life?
        number:
          answer: log(0.5) / log(b)
          decimals: 2
          unit: h
          slips:
            - value: 50 / p
              why: That removes the same amount every hour. Each hour removes @{p}% of what is left.
            - value: log(2) / (p / 100)
              why: That treats @{p / 100} as the continuous rate $k$ in $e^{-kt}$. The hourly factor is exactly @{b}.
            - value: log(2) / log(1 + p / 100)
              why: That is the doubling time for a gain of @{p}%, which does not undo a loss of @{p}%.
        verify: near(80 * ((100 - p) / 100)^answer, 40)
        steps:
          - title: Turn the loss into a factor
            text: |
              After each hour, @{100 - p}% remains. So $t$ hours multiply the amount by $@{b}^t$.
          - title: Set that factor to one half
            text: |
              The starting amount plays no part. Take logarithms of $@{b}^t = 0.5$ to bring the exponent down.
              $$t\ln(@{b}) = \ln(0.5)$$
          - title: Solve for the time
            text: |
              Both logarithms are negative, so the time is positive.
              $$t = \frac{\ln(0.5)}{\ln(@{b})} \approx @{fix(log(0.5) / log(b), 2)}\ \text{h}$$
        takeaway: Build a decay model from the fraction that remains, not from the fraction that is lost.
      - id: ceiling-in-disguise
        title: The long-run size of a population
        skill: 4
        variants:
          - {N: 6000, c: 4, A: 26, k: 0.3}
          - {N: 4200, c: 3, A: 32, k: 0.5}
          - {N: 9000, c: 5, A: 55, k: 0.4}
        prompt: |
          The number of trout in a lake after $t$ years is modeled by
          $$P(t) = \frac{@{N}}{@{c} + @{A}e^{-@{k}t}}$$
          What number does the population approach in the long run?
        number:
          answer: N / c
          slips:
            - value: N
              why: The numerator is the limit only when the denominator approaches 1. This one approaches @{c}.
            - value: N / (c + A)
              why: That is the starting population. The exponential is 1 at the start, but it then fades to 0.
        verify: 'near(answer, at("N / (c + A * exp(-k * x))", 500))'
        steps:
          - title: See what happens to the exponential over time
            text: |
              Its exponent becomes large and negative, so $@{A}e^{-@{k}t}$ fades to 0.
          - title: Divide by what remains below
            text: |
              The denominator shrinks toward @{c}, so the population rises toward
              $$\frac{@{N}}{@{c}} = @{N / c}$$
          - title: Check against the standard form
            text: |
              Dividing the top and bottom by @{c} makes the denominator start with 1, and the numerator then shows the same ceiling, @{N / c}.
        takeaway: Find a logistic model's limit by letting its exponential term go to zero.
      - id: doubling-from-tripling
        title: A doubling time from two surveys
        skill: 3
        kind: chain
        variants:
          - {A: 40, m: 3, T: 12}
          - {A: 30, m: 5, T: 20}
          - {A: 25, m: 6, T: 15}
        let:
          D: T * log(2) / log(m)
        prompt: |
          A patch of pond weed spreads exponentially. It covers @{A} m² in one survey and @{A * m} m² in another, @{T} days later. What is its doubling time?
        number:
          answer: D
          decimals: 2
          unit: days
          slips:
            - value: 2 * T / m
              why: That makes the time proportional to the growth factor. It is proportional to the factor's logarithm.
            - value: T / (m - 1)
              why: That adds the same area every day. The patch gains area more slowly while it is small.
        verify: near(A * 2^(T / answer), A * m)
        steps:
          - title: Write the model in terms of doublings
            text: |
              If the doubling time is $D$, then @{T} days hold $@{T}/D$ doublings.
              $$@{A} \cdot 2^{@{T}/D} = @{A * m}$$
          - title: Isolate the power and take logarithms
            text: |
              Dividing by @{A} leaves a growth factor of @{m}.
              $$\frac{@{T}}{D}\ln(2) = \ln(@{m})$$
          - title: Solve for the doubling time
            text: |
              Multiply by $D$ and divide by $\ln(@{m})$.
              $$D = \frac{@{T}\ln(2)}{\ln(@{m})} \approx @{fix(D, 2)}\ \text{days}$$
        takeaway: The time that exponential growth takes is proportional to the logarithm of the factor gained.
      - id: fastest-spread
        title: When a rumor spreads fastest
        skill: 4
        variants:
          - {L: 1200, A: 59, k: 0.8}
          - {L: 900, A: 29, k: 0.4}
          - {L: 2000, A: 99, k: 1.2}
        prompt: |
          The number of students who have heard a rumor after $t$ days is modeled by
          $$N(t) = \frac{@{L}}{1 + @{A}e^{-@{k}t}}$$
          At what time is the rumor spreading fastest?
        number:
          answer: log(A) / k
          decimals: 2
          unit: days
          slips:
            - value: L / 2
              why: That is how many students have heard it at that moment, not the time.
            - value: log(2) / k
              why: That halves the exponential term. It has to fall all the way from @{A} to 1.
            - value: log(A)
              why: That is $@{k}t$. It must still be divided by @{k}.
        verify: 'near(answer, argmax("L / (1 + A * exp(-k * (x + 0.1))) - L / (1 + A * exp(-k * (x - 0.1)))", 0, 20), 0.001)'
        steps:
          - title: Identify the steepest point of a logistic curve
            text: |
              It is the midpoint, when half of the limiting @{L} students have heard. That needs the denominator to equal 2.
          - title: Isolate the exponential
            text: |
              Subtract 1, and multiply both sides by $e^{@{k}t}$.
              $$\begin{aligned} @{A}e^{-@{k}t} &= 1 \\ e^{@{k}t} &= @{A} \end{aligned}$$
          - title: Take the natural logarithm
            text: |
              That gives $@{k}t = \ln(@{A})$.
              $$t = \frac{\ln(@{A})}{@{k}} \approx @{fix(log(A) / k, 2)}\ \text{days}$$
        takeaway: Logistic growth is fastest at half its limit, when the two terms of the denominator are equal.
      - id: logistic-from-counts
        title: Building a logistic model from counts
        skill: 4
        kind: chain
        variants:
          - {L: 1000, P: 40, Q: 200, T: 3}
          - {L: 600, P: 24, Q: 150, T: 4}
          - {L: 840, P: 40, Q: 140, T: 5}
        let:
          A: L / P - 1
          B: L / Q - 1
          k: log(A / B) / T
        prompt: |
          A deer population grows logistically toward a limit of @{L}. It starts at @{P} and reaches @{Q} after @{T} years. How long after the start does it reach half its limit?
        number:
          answer: log(A) / k
          decimals: 2
          unit: years
          slips:
            - value: T * log(L / 2 / P) / log(Q / P)
              why: That continues pure exponential growth. The percentage growth slows as the population nears its limit.
            - value: T * (L / 2 - P) / (Q - P)
              why: That adds the same number of deer each year. Until the midpoint, the yearly gain keeps rising.
        verify: 'r = log((L - P) / P) / answer; near(ode(f(t, y) = r * y * (1 - y / L), 0, P, T), Q, 0.0001)'
        steps:
          - title: Use the starting count to find one constant
            text: |
              Write the population as $@{L}/(1 + Ae^{-kt})$. At $t = 0$, the denominator must be $@{L}/@{P} = @{A + 1}$, so $A = @{A}$.
          - title: Use the later count to find the rate
            text: |
              At $t = @{T}$, the denominator is $@{L}/@{Q} = @{B + 1}$. So $@{A}e^{-@{T}k} = @{B}$, which means $e^{@{T}k} = @{A / B}$.
              $$k = \frac{\ln(@{A / B})}{@{T}} \approx @{fix(k, 4)}$$
          - title: Solve for the midpoint
            text: |
              Half the limit is reached when $@{A}e^{-kt} = 1$.
              $$t = \frac{\ln(@{A})}{@{fix(k, 4)}} \approx @{fix(log(A) / k, 2)}\ \text{years}$$
        takeaway: In a logistic model, the limit divided by the population, minus one, decays as a plain exponential.
  - id: logarithmic-scales
    title: Logarithmic Scales
    cards:
      - title: Differences stand for ratios
        text: |
          A sound of intensity $I$ has the level
          $$L = 10\log\frac{I}{I_0}$$
          in **decibels** (dB), where $I_0$ is a fixed reference and $\log$ has base 10. Subtracting two levels cancels the reference.
          $$L_2 - L_1 = 10\log\frac{I_2}{I_1}$$
          So a gain of 30 dB multiplies the intensity by $10^3$. Intensities can be added, but levels cannot.

          The **pH** scale works in reverse. Each step **down** of 1 multiplies the hydrogen ion concentration by 10.
      - title: Axes that straighten a curve
        text: |
          Taking logarithms of an **exponential** $y = a \cdot b^x$ gives
          $$\log y = \log a + x\log b$$
          So it is straight on a **semilog** plot, where only the $y$-axis is logarithmic.

          A **power law** $y = ax^n$ gives
          $$\log y = \log a + n\log x$$
          It is straight on a **log-log** plot, with slope $n$. If $y$ gains three powers of ten while $x$ gains one, then $n = 3$. The constant $a$ is the height at $x = 1$.
    problems:
      - id: acidity-ratio
        title: Comparing two acidic drinks
        skill: 5
        variants:
          - {p: 2.4, q: 5.0}
          - {p: 3.3, q: 4.8}
          - {p: 2.9, q: 5.1}
        let:
          d: round(q - p, 6)
        prompt: |
          A liquid with a hydrogen ion concentration of $H$ moles per liter has $\text{pH} = -\log H$. A fruit juice has a pH of @{p}, and a coffee has a pH of @{q}. The concentration in the juice is how many times that in the coffee?
        number:
          answer: 10^d
          decimals: 0
          slips:
            - value: 10 * d
              why: That multiplies the difference by 10. The difference is an exponent of 10.
            - value: q / p
              why: That divides the pH values. They are logarithms, so a ratio comes from their difference.
        verify: near(-log10(answer * 10^(-q)), p)
        steps:
          - title: Turn each pH back into a concentration
            text: |
              Undoing the logarithm gives $10^{-@{p}}$ for the juice and $10^{-@{q}}$ for the coffee.
          - title: Divide the two powers
            text: |
              Dividing subtracts the exponents, and $-@{p} + @{q} = @{d}$.
              $$10^{@{d}} \approx @{fix(10^d, 0)}$$
          - title: Check the size
            text: |
              The gap is between @{floor(d)} and @{ceil(d)} pH steps, so the ratio should be between @{10^floor(d)} and @{10^ceil(d)}.
        takeaway: A difference on a logarithmic scale is the exponent of a ratio.
      - id: semilog-line
        title: The law behind a straight line
        skill: 6
        variants:
          - {c: 2, m: 0.3}
          - {c: 3, m: 0.6}
          - {c: 2, m: 0.7}
        let:
          b: round(10^m)
        prompt: |
          A scientist plots $\log_{10} y$ against $x$ and gets a straight line with slope @{m} and vertical intercept @{c}. Which model fits her data best?
        choice:
          right:
            value: '"10^c * round(10^m)^x"'
            text: $y = @{10^c} \cdot @{b}^x$
          wrong:
            - value: '"10^c * x^m"'
              text: $y = @{10^c}x^{@{m}}$
              why: A power law is straight against $\log x$. Here the horizontal axis is $x$ itself.
            - value: '"10^c * m^x"'
              text: $y = @{10^c} \cdot @{m}^x$
              why: That uses the slope as the base. The slope is the logarithm of the base.
            - value: '"c * round(10^m)^x"'
              text: $y = @{c} \cdot @{b}^x$
              why: That uses the intercept as the starting value. The intercept is the logarithm of that value.
        verify: 'near(log10(at(answer, 1)), c + m, 0.01) and near(log10(at(answer, 5)), c + 5 * m, 0.01)'
        steps:
          - title: Write the equation of the line that was plotted
            text: |
              Its vertical coordinate is $\log y$, not $y$.
              $$\log y = @{c} + @{m}x$$
          - title: Undo the logarithm
            text: |
              Raise 10 to each side. A sum in the exponent becomes a product.
              $$y = 10^@{c} \cdot \left(10^{@{m}}\right)^x$$
          - title: Evaluate the two constants
            text: |
              We have $10^@{c} = @{10^c}$ and $10^{@{m}} \approx @{fix(10^m, 2)}$. So the model is very close to $y = @{10^c} \cdot @{b}^x$.
        takeaway: On a semilog plot, the intercept and slope are the logarithms of the starting value and the growth factor.
      - id: how-many-machines
        title: Machines within a noise limit
        skill: 5
        kind: chain
        variants:
          - {L: 72, M: 85}
          - {L: 74, M: 85}
          - {L: 66, M: 80}
        let:
          R: 10^((M - L) / 10)
        prompt: |
          A sound's level in decibels is $10\log(I/I_0)$, and the intensities $I$ of separate machines add. Each machine in a workshop, running alone, gives @{L} dB at a desk. What is the greatest number that can run together without exceeding @{M} dB there?
        number:
          answer: floor(R)
          slips:
            - value: '1'
              why: That adds the decibel levels. Two machines double the intensity, which adds only about 3 dB.
            - value: ceil(R)
              why: That rounds up, which puts the level just over the limit.
        verify: 10 * log10(answer * 10^(L / 10)) <= M and 10 * log10((answer + 1) * 10^(L / 10)) > M
        steps:
          - title: Find what several machines do to the level
            text: |
              With $n$ machines, the intensity is multiplied by $n$. The logarithm turns that factor into an added term, so we need
              $$@{L} + 10\log n \le @{M}$$
          - title: Solve for the number
            text: |
              Subtract @{L} and divide by 10 to get $\log n \le @{(M - L) / 10}$.
              $$n \le 10^{@{(M - L) / 10}} \approx @{fix(R, 2)}$$
          - title: Round so that the limit is kept
            text: |
              Running @{ceil(R)} machines would go over, so the most is @{floor(R)}.
        takeaway: Multiplying an intensity by a number adds ten times that number's logarithm to the level.
      - id: log-log-scaling
        title: Scaling along a log-log line
        skill: 6
        kind: chain
        variants:
          - {u: 2, v: 3, m: 4}
          - {u: 3, v: 2, m: 27}
          - {u: 4, v: 3, m: 81}
        prompt: |
          Both axes of this plot are logarithmic. By what factor is $y$ multiplied when $x$ is multiplied by @{m}?
        figures:
          - alt: On log-log axes, a straight line runs from (1, 10) to (@{10^u}, @{10^(v + 1)}).
            plot: |
              x 1..10000 "x" log
              y 1..10000 "y" log
              line 1,10 @{10^u},@{10^(v + 1)}
              point 1,10
              point @{10^u},@{10^(v + 1)}
        number:
          answer: round(m^(v / u), 6)
          slips:
            - value: m * v / u
              why: That multiplies by the slope. On log-log axes, the slope is an exponent.
            - value: m
              why: That reads the straight line as direct proportion, which would need a slope of 1 on these axes.
        verify: near((log10(10 * answer) - 1) * u, log10(m) * v)
        steps:
          - title: Measure the slope in powers of ten
            text: |
              Between the marked points, $x$ gains @{u} powers of ten and $y$ gains @{v}. The slope is $@{frac(v, u)}$.
          - title: Write the law that the line represents
            text: |
              A straight log-log plot is a power law with the slope as its exponent. The height at $x = 1$ is 10.
              $$y = 10x^{@{v}/@{u}}$$
          - title: Scale the input
            text: |
              Replacing $x$ with $@{m}x$ brings out one extra factor. Take the root first, and then the power.
              $$@{m}^{@{v}/@{u}} = @{round(m^(1 / u))}^@{v} = @{round(m^(v / u))}$$
        takeaway: The slope of a log-log line is the exponent that turns a factor in the input into a factor in the output.
      - id: subtract-background-noise
        title: Taking out the background noise
        skill: 5
        kind: chain
        variants:
          - {B: 60, T: 64}
          - {B: 70, T: 72}
          - {B: 50, T: 56}
        let:
          R: 10^((T - B) / 10)
        prompt: |
          A sound meter reads @{B} dB with a fan switched off and @{T} dB with it on. A level in decibels is $10\log(I/I_0)$, and the intensities $I$ of the fan and the background add. What level would the fan give by itself?
        number:
          answer: B + 10 * log10(R - 1)
          decimals: 1
          unit: dB
          slips:
            - value: T - B
              why: Subtracting levels divides the intensities. Here the intensities themselves must be subtracted.
            - value: B + 10 * log10(R + 1)
              why: That adds the two measured intensities, but the second reading already includes the background.
        verify: near(10^(answer / 10) + 10^(B / 10), 10^(T / 10))
        steps:
          - title: Compare the total intensity with the background
            text: |
              The level rises by @{T - B} dB, so the intensity is multiplied by
              $$10^{@{(T - B) / 10}} \approx @{fix(R, 3)}$$
          - title: Remove the background's share
            text: |
              The background accounts for 1 of that. So the fan alone has @{fix(R - 1, 3)} times the background's intensity.
          - title: Turn that ratio back into a level
            text: |
              Start from the background's @{B} dB and adjust for the ratio.
              $$@{B} + 10\log(@{fix(R - 1, 3)}) \approx @{fix(B + 10 * log10(R - 1), 1)}\ \text{dB}$$
        takeaway: To add or subtract sounds, leave the decibel scale, work with intensities, and then convert back.
