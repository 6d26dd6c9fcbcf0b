skills:
  - Classify a point by the vote of its nearest neighbors
  - Move between score, odds and probability in logistic regression
  - Locate the decision boundary of a linear classifier
  - Score predicted probabilities with log loss
  - Estimate likelihoods from counts with Laplace smoothing
  - Classify an example with naive Bayes
lessons:
  - id: neighbors-and-boundaries
    title: Neighbors and Boundaries
    cards:
      - title: Let the neighbors vote
        text: |
          The **k-nearest neighbors** rule finds the $k$ training points closest to a new point and predicts their most common class. The usual distance is Euclidean.
          $$d = \sqrt{(\Delta x_1)^2 + (\Delta x_2)^2}$$
          If the nearest labels, in order, are cat, dog and dog, then $k = 1$ says cat and $k = 3$ says dog. A **weighted** vote counts each neighbor as $1/d$, so that close ones matter more. Rescale the features first, or the one with the largest numbers decides who is near.
      - title: A linear classifier draws a line
        text: |
          A linear classifier computes a score and predicts the positive class where it is above zero.
          $$z = w_1 x_1 + w_2 x_2 + b$$
          The **decision boundary** is where $z = 0$. For $z = x_1 + 2x_2 - 4$, it meets the axes at (4, 0) and (0, 2).

          To tell the sides apart, test one point. The origin scores −4, so its side is negative. Flipping every sign keeps the line but swaps the sides.
        figures:
          - alt: A line from (0, 2) to (4, 0). The score is negative on the origin's side and positive on the other.
            plot: |
              x 0..5 "x_1" step=1
              y 0..3 "x_2" step=1
              axes height=130
              line 0,2 4,0
              text 1,0.6 "z < 0"
              text 3.4,1.6 "z > 0"
    problems:
      - id: vote-on-a-plot
        title: One neighbor or three
        skill: 1
        variants:
          - {q: [3, 3], key: oe, n1: 'the oak at (2, 3)', n2: 'the elm at (4, 4)', n3: 'the elm at (5, 3)', ds: [1, 2, 4]}
          - {q: [3, 5], key: eo, n1: 'the elm at (4, 4)', n2: 'the oak at (1, 5)', n3: 'the oak at (2, 3)', ds: [2, 4, 5]}
          - {q: [6, 3], key: ee, n1: 'the elm at (5, 3)', n2: 'the oak at (6, 1)', n3: 'the elm at (4, 4)', ds: [1, 4, 5]}
        prompt: |
          The plot shows two scaled measurements of seven labeled leaves. A new leaf N lies at (@{q[1]}, @{q[2]}). Using Euclidean distance and equal votes, what does k-nearest neighbors predict with $k = 1$ and with $k = 3$?
        figures:
          - alt: Oak leaves lie at (2, 3), (1, 5), (1, 1) and (6, 1). Elm leaves lie at (4, 4), (5, 3) and (6, 6). N is at (@{q[1]}, @{q[2]}).
            plot: |
              x 0..7 "x_1" step=1
              y 0..7 "x_2" step=1
              axes equal legend
              scatter 2,3 1,5 1,1 6,1 "Oak"
              scatter 4,4 5,3 6,6 "Elm"
              point @{q[1]},@{q[2]} "N" open
        choice:
          pick: key
          options:
            - id: oe
              text: Oak with 1, elm with 3
              why: The single closest leaf is @{n1}, so one neighbor cannot give oak.
            - id: eo
              text: Elm with 1, oak with 3
              why: Only one of the three closest leaves is an oak. Oaks farther away get no vote.
            - id: oo
              text: Oak with both 1 and 3
              why: '@{key == "oe" ? "The closest leaf is an oak, but with equal votes the next two outvote it." : "Oaks are more common overall, but the single closest leaf is an elm."}'
            - id: ee
              text: Elm with both 1 and 3
              why: '@{key == "oe" ? "Elms win among three neighbors, but the single closest leaf is an oak." : "The closest leaf is an elm, but with equal votes the next two outvote it."}'
        run:
          python: |
            from math import dist
            pts = {(2,3):"o",(1,5):"o",(1,1):"o",(6,1):"o",(4,4):"e",(5,3):"e",(6,6):"e"}
            s = [pts[p] for p in sorted(pts, key=lambda p: dist(p, @{q}))]
            print(s[0] + max("oe", key=s[:3].count))
        steps:
          - title: Rank the leaves by distance from N
            text: |
              Squared distances, $(\Delta x_1)^2 + (\Delta x_2)^2$, give the same order without roots. The smallest are @{ds[1]} for @{n1}, @{ds[2]} for @{n2} and @{ds[3]} for @{n3}.
          - title: Let the closest leaf decide alone
            text: |
              With $k = 1$, N takes the label of @{n1}.
          - title: Give the closest three a vote each
            text: |
              Being closest now earns no extra say. Two of the three are @{key == "eo" ? "oaks" : "elms"}, so $k = 3$ predicts @{key == "eo" ? "oak" : "elm"}.
        takeaway: Only the k closest points vote, so changing k can change the prediction.
      - id: where-the-label-flips
        title: Where an alarm switches on
        skill: 3
        variants:
          - {a: 2, c: 4, b: -22, u: 3}
          - {a: 3, c: 2, b: -21, u: 4}
          - {a: -2, c: 5, b: -8, u: 2}
        let:
          k: a * u + b
        prompt: |
          A pump is flagged as faulty when this score is positive, where $x_1$ is its load and $x_2$ its vibration.
          $$z = @{lincomb([a, c, b], ["x_1", "x_2", ""])}$$
          At a load of $x_1 = @{u}$, above what vibration is the pump flagged?
        number:
          answer: -k / c
          slips:
            - value: -b / c
              why: That is where the boundary lies at zero load. The load term shifts it.
            - value: k / c
              why: That keeps the constant's sign when moving it across the equation.
        verify: near(answer, root(f(v) = dot([a, c, b], [u, v, 1]), -20, 20))
        steps:
          - title: Write the condition for the boundary
            text: |
              The label changes where the score passes through zero.
              $$@{lincomb([a, c, b], ["x_1", "x_2", ""])} = 0$$
          - title: Put in the known load
            text: |
              The load and the intercept together give $@{a} \times @{u} @{signed(b)} = @{k}$, which leaves
              $$@{c}x_2 @{signed(k)} = 0$$
          - title: Solve, and check the side
            text: |
              $$x_2 = \frac{@{-k}}{@{c}} = @{-k / c}$$
              Vibration has a positive weight, so anything above this makes the score positive.
        takeaway: A linear classifier's boundary is the set of points whose score is zero.
      - id: weighted-vote
        title: Close neighbors count for more
        skill: 1
        variants:
          - {A: [0.5, 1], B: [2, 2, 4]}
          - {A: [0.4, 2], B: [1, 2.5, 5]}
          - {A: [0.25, 0.5], B: [1, 2, 2.5]}
        let:
          wa: sum(1 ./ A)
          wb: sum(1 ./ B)
        prompt: |
          Of a payment's five nearest neighbors, two are fraudulent, at distances @{A[1]} and @{A[2]}. Three are genuine, at distances @{B[1]}, @{B[2]} and @{B[3]}. Each neighbor's vote has the weight $1/d$.

          What percentage of the total vote goes to fraud?
        number:
          answer: 100 * wa / (wa + wb)
          decimals: 1
          unit: '%'
          slips:
            - value: '40'
              why: That counts two votes out of five, ignoring the weights.
            - value: 100 * sum(A) / (sum(A) + sum(B))
              why: That weights by the distance itself, which gives the farthest neighbors the most say.
        verify: near(answer / 100, argmin(f(p) = sum((1 - p)^2 ./ A) + sum(p^2 ./ B), 0, 1), 0.0001)
        steps:
          - title: Total the weights for fraud
            text: |
              Taking reciprocals turns a short distance into a large vote.
              $$\frac{1}{@{A[1]}} + \frac{1}{@{A[2]}} = @{wa}$$
          - title: Total the weights for genuine
            text: |
              There are more of these neighbors, but on the whole they are farther off.
              $$\frac{1}{@{B[1]}} + \frac{1}{@{B[2]}} + \frac{1}{@{B[3]}} = @{wb}$$
          - title: Take fraud's share of all the weight
            text: |
              $$\frac{@{wa}}{@{wa} + @{wb}} \approx @{pct(wa / (wa + wb), 1)}$$
              Fraud wins, although it would lose an equal vote by 2 to 3.
        takeaway: With distance weights, a few close neighbors can outvote a distant majority.
      - id: score-from-boundary
        title: From a drawn boundary to a score
        skill: 3
        kind: chain
        variants:
          - {p: 3, q: 4}
          - {p: 5, q: 3}
          - {p: 4, q: 5}
        prompt: |
          A classifier predicts "pass" where its score $z$ is positive and "fail" where it is negative. The plot shows its boundary and the two regions. Which formula could be its score?
        figures:
          - alt: A straight boundary runs from (0, @{q}) to (@{p}, 0). The side with the origin is marked Pass, and the far side Fail.
            plot: |
              x 0..6 "x_1" step=1
              y 0..6 "x_2" step=1
              line 0,@{q} @{p},0
              text 1,1.4 "Pass"
              text 4.5,4.5 "Fail"
        choice:
          show: '$@{lincomb(it, ["x_1", "x_2", ""])}$'
          right: {value: '[-q, -p, p * q]'}
          wrong:
            - value: '[q, p, -p * q]'
              why: That has the right boundary, but it is negative at the origin, so it swaps the two regions.
            - value: '[-p, -q, p * q]'
              why: That uses each axis crossing as that axis's weight. Its boundary meets the $x_1$ axis at @{q}, not @{p}.
            - value: '[q, -p, p * q]'
              why: Weights of opposite signs give a rising boundary. This one would meet the $x_1$ axis at $-@{p}$.
        verify: dot(answer, [p, 0, 1]) == 0 and dot(answer, [0, q, 1]) == 0 and dot(answer, [1, 1, 1]) > 0
        steps:
          - title: Write the line from its axis crossings
            text: |
              It passes through (@{p}, 0) and (0, @{q}), and both satisfy
              $$\frac{x_1}{@{p}} + \frac{x_2}{@{q}} = 1$$
          - title: Rearrange it to equal zero
            text: |
              Multiply by @{p * q} and bring everything to one side.
              $$@{q}x_1 + @{p}x_2 - @{p * q} = 0$$
              Any nonzero multiple of the left side has this same boundary.
          - title: Fix the sign with a test point
            text: |
              The origin should pass, but that expression gives $-@{p * q}$ there. So flip every sign.
              $$z = -@{q}x_1 - @{p}x_2 + @{p * q}$$
        takeaway: The boundary fixes a score only up to a multiple, and a test point settles its sign.
      - id: neighbors-after-scaling
        title: Who is nearest after scaling
        skill: 1
        kind: chain
        prompt: |
          A nearest-neighbor model standardizes its features and then uses Euclidean distance. In training, age has a standard deviation of 10 years and income of \$20,000.

          | Customer | Age | Income |
          |---|---|---|
          | P | 65 | \$61,000 |
          | Q | 43 | \$68,000 |
          | R | 40 | \$86,000 |
          | S | 32 | \$48,000 |

          A new customer is 40 and earns \$60,000. Order these four from nearest to farthest.
        order:
          - text: Customer Q
            why: Gaps of 0.3 and 0.4 standard deviations give a distance of 0.5.
          - text: Customer S
            why: Gaps of 0.8 and 0.6 give a distance of 1. Adding them without squaring would wrongly put S behind R.
          - text: Customer R
            why: The age matches exactly, but the income is 1.3 standard deviations away.
          - text: Customer P
            why: It is nearest in raw numbers, but 25 years is 2.5 standard deviations.
        steps:
          - title: Express each gap in standard deviations
            text: |
              The means cancel in a difference, so divide age gaps by 10 and income gaps by 20,000. Their sizes are (2.5, 0.05) for P, (0.3, 0.4) for Q, (0, 1.3) for R and (0.8, 0.6) for S.
          - title: Combine each pair into a distance
            text: |
              The two gaps now share a scale, so their squares can be added.
              $$\begin{aligned} d_P &= \sqrt{2.5^2 + 0.05^2} \approx 2.5 \\ d_Q &= \sqrt{0.3^2 + 0.4^2} = 0.5 \\ d_R &= \sqrt{0^2 + 1.3^2} = 1.3 \\ d_S &= \sqrt{0.8^2 + 0.6^2} = 1 \end{aligned}$$
          - title: Sort, and compare with the raw data
            text: |
              The order is Q, S, R, P. Without scaling, dollars would swamp years and P would have been the nearest.
        takeaway: Scaling changes which points count as neighbors, and so can change the vote.
  - id: predicting-probabilities
    title: Predicting Probabilities
    cards:
      - title: From a score to a probability
        text: |
          **Logistic regression** passes a linear score $z$ through the **sigmoid** to get the probability of the positive class.
          $$p = \frac{1}{1 + e^{-z}}$$
          A score of 0 gives 0.5. Large positive scores approach 1, and large negative ones approach 0. For $z = 2$, the probability is $1/(1 + 0.135) \approx 0.88$, which leaves 0.12 for the other class.
        figures:
          - alt: The S-shaped sigmoid rises from near 0 to near 1, passing through 0.5 at z = 0 and 0.88 at z = 2.
            plot: |
              x -5..5 "z" step=1
              y 0..1 "p" step=0.25
              axes height=130
              fn 1/(1 + exp(-x))
              point 2,0.881 "0.88" below-right
      - title: The score is the log of the odds
        text: |
          The **odds** are $p/(1 - p)$, and odds of $o$ mean a probability of $o/(1 + o)$. In logistic regression the odds equal $e^z$, so
          $$z = \ln\frac{p}{1 - p}$$
          A probability of 0.6 has odds of 1.5 and needs a score of $\ln(1.5) \approx 0.405$.

          One more unit of a feature adds its weight $w$ to the score. That **multiplies the odds** by $e^w$, wherever they started.
      - title: Log loss punishes confident mistakes
        text: |
          An example's **log loss** is minus the natural log of the probability given to its **true** class. That is $-\ln(p)$ if the label is 1, and $-\ln(1 - p)$ if it is 0. For a data set, take the mean.

          A forecast of $p = 0.95$ costs $-\ln(0.95) \approx 0.05$ if the event happens, but $-\ln(0.05) \approx 3.00$ if it does not. Lower is better, and there is no upper limit.
    problems:
      - id: chance-of-passing
        title: A student's chance of passing
        skill: 2
        variants:
          - {h: 8, m: 2}
          - {h: 4, m: 3}
          - {h: 11, m: 4}
        let:
          z: round(-2 + 0.5 * h - 0.4 * m, 6)
          p: 1 / (1 + exp(-z))
        prompt: |
          A logistic regression for passing an exam uses hours of study $h$ and classes missed $m$. Its score is
          $$z = -2 + 0.5h - 0.4m$$
          What probability of passing does it give a student who studied for @{h} hours and missed @{m} classes?
        number:
          answer: p
          decimals: 3
          slips:
            - value: 1 - p
              why: That uses $e^{z}$ in place of $e^{-z}$ in the denominator, which gives the probability of failing.
            - value: exp(z)
              why: That is the odds of passing. Divide the odds by one more than themselves to get the probability.
        verify: near(answer / (1 - answer), exp(-2) * exp(0.5)^h / exp(0.4)^m)
        steps:
          - title: Compute the linear score
            text: |
              Study raises it and absence lowers it.
              $$z = -2 + @{0.5 * h} - @{0.4 * m} = @{z}$$
          - title: Pass it through the sigmoid
            text: |
              The sigmoid needs $e^{-z} = e^{@{-z}} \approx @{fix(exp(-z), 4)}$.
              $$p = \frac{1}{1 + @{fix(exp(-z), 4)}} \approx @{fix(p, 3)}$$
          - title: Check it against the score's sign
            text: |
              A @{z > 0 ? "positive" : "negative"} score must give a probability @{z > 0 ? "above" : "below"} 0.5, as this one does.
        takeaway: Logistic regression is a linear score followed by a sigmoid.
      - id: mean-log-loss
        title: Scoring three rain forecasts
        skill: 4
        variants:
          - {ps: [0.8, 0.3, 0.4]}
          - {ps: [0.9, 0.6, 0.7]}
          - {ps: [0.6, 0.1, 0.2]}
        let:
          ls: '[-log(ps[1]), -log(1 - ps[2]), -log(ps[3])]'
        prompt: |
          A model gave these probabilities of rain. What is its mean log loss, using natural logs?

          | Day | P(rain) | Outcome |
          |---|---|---|
          | Mon | @{ps[1]} | Rain |
          | Tue | @{ps[2]} | Dry |
          | Wed | @{ps[3]} | Rain |
        number:
          answer: mean(ls)
          decimals: 3
          slips:
            - value: -log(prod(ps)) / 3
              why: That uses the probability of rain on Tuesday too. Tuesday was dry, an outcome that was given @{1 - ps[2]}.
            - value: sum(ls)
              why: That is the total loss. The mean divides it by the 3 days.
            - value: mean(ls) / log(10)
              why: That uses base-10 logs in place of natural logs.
        verify: near(exp(-3 * answer), ps[1] * (1 - ps[2]) * ps[3])
        steps:
          - title: Find the probability given to what happened
            text: |
              The rainy days were given @{ps[1]} and @{ps[3]}. Tuesday was dry, so it counts as $1 - @{ps[2]} = @{1 - ps[2]}$.
          - title: Turn each into a loss
            text: |
              The less likely the model thought the outcome, the more it pays.
              $$\begin{aligned} -\ln(@{ps[1]}) &\approx @{fix(ls[1], 4)} \\ -\ln(@{1 - ps[2]}) &\approx @{fix(ls[2], 4)} \\ -\ln(@{ps[3]}) &\approx @{fix(ls[3], 4)} \end{aligned}$$
          - title: Average over the days
            text: |
              $$\frac{@{fix(sum(round(ls, 4)), 4)}}{3} \approx @{fix(mean(ls), 3)}$$
              That is @{mean(ls) < log(2) ? "better" : "worse"} than the 0.693 earned by always saying 0.5.
        takeaway: Log loss looks only at the probability that was given to the true outcome.
      - id: risk-after-change
        title: Risk after more late payments
        skill: 2
        kind: chain
        variants:
          - {p0: 0.2, w: 0.6, k: 2}
          - {p0: 0.2, w: 0.5, k: 3}
          - {p0: 0.375, w: 0.2, k: 4}
        let:
          o: p0 / (1 - p0)
          F: exp(w * k)
        prompt: |
          In a logistic regression for loan default, the number of late payments has a weight of @{w}. One borrower's predicted probability of default is @{p0}.

          What would it be with @{k} more late payments and every other feature unchanged?
        number:
          answer: o * F / (1 + o * F)
          decimals: 3
          slips:
            - value: p0 * F
              why: That multiplies the probability by $e^{@{w * k}}$. The factor applies to the odds.
            - value: o * F
              why: That is the new odds, which still have to be turned into a probability.
            - value: F / (1 + F)
              why: That takes the sigmoid of the change alone, as if the borrower had started at 0.5.
        verify: near(answer, ode(f(t, p) = w * p * (1 - p), 0, p0, k), 0.00001)
        steps:
          - title: Move to the scale on which the weight acts
            text: |
              A weight has a fixed effect on the odds, but not on the probability. The starting odds are
              $$\frac{@{p0}}{1 - @{p0}} = @{o}$$
          - title: Apply the change in the score
            text: |
              The score rises by $@{k} \times @{w} = @{w * k}$, and the odds are $e^z$.
              $$@{o} \times e^{@{w * k}} \approx @{fix(o * F, 4)}$$
          - title: Return to a probability
            text: |
              Odds of $o$ mean $o$ defaults for each repayment.
              $$p = \frac{@{fix(o * F, 4)}}{1 + @{fix(o * F, 4)}} \approx @{fix(o * F / (1 + o * F), 3)}$$
        takeaway: A logistic weight multiplies the odds, so convert to odds and back again.
      - id: boundary-at-threshold
        title: The boundary of a cautious filter
        skill: 3
        kind: chain
        variants:
          - {w: 0.2, b: 4, t: 0.9}
          - {w: 0.1, b: 3, t: 0.8}
          - {w: 0.25, b: 2.5, t: 0.95}
        let:
          o: round(t / (1 - t), 6)
          z: log(o)
        prompt: |
          A logistic regression for spam has the score $z = @{w}x + b$, where $x$ is the percentage of a message's letters that are capitals. The plot shows its output.

          A message is blocked only if its probability of being spam exceeds @{t}. At what value of $x$ is that decision boundary?
        figures:
          - alt: The spam probability rises in an S shape, passing through a marked point at x = @{b / w} and probability 0.5.
            plot: |
              x 0..50 "x" step=10
              y 0..1 "P(spam)" step=0.25
              axes height=140
              fn 1/(1 + exp(@{b} - @{w}*x))
              point @{b / w},0.5 "(@{b / w}, 0.5)" below-right
        number:
          answer: (z + b) / w
          decimals: 1
          slips:
            - value: b / w
              why: That sets the score to zero, which is the boundary for a threshold of 0.5.
            - value: (t + b) / w
              why: That sets the score equal to the probability. The score must equal the log of the odds.
            - value: (log(t) + b) / w
              why: That takes the log of the probability. The score is the log of the odds, $p/(1 - p)$.
        verify: near(1 / (1 + exp(b - w * answer)), t)
        steps:
          - title: Use the marked point to find the intercept
            text: |
              A probability of 0.5 means a score of zero, and that happens at $x = @{b / w}$.
              $$b = -@{w} \times @{b / w} = -@{b}$$
          - title: Express the threshold as odds
            text: |
              Odds are the link between a probability and the linear score.
              $$\frac{@{t}}{1 - @{t}} = @{o}$$
          - title: Find the score that gives those odds
            text: |
              The odds are $e^z$, so take the natural log.
              $$z = \ln(@{o}) \approx @{fix(z, 3)}$$
          - title: Solve for the feature
            text: |
              Set $@{w}x - @{b}$ equal to that score.
              $$x = \frac{@{fix(z, 3)} + @{b}}{@{w}} \approx @{fix((z + b) / w, 1)}$$
              A threshold of 0.5 would put the boundary at @{b / w}, so the cautious filter demands more capitals.
        takeaway: A probability threshold puts the boundary where the score equals that threshold's log-odds.
      - id: one-confident-mistake
        title: The price of one confident mistake
        skill: 4
        kind: chain
        variants:
          - {n: 5, p: 0.9}
          - {n: 4, p: 0.8}
          - {n: 6, p: 0.95}
        let:
          T: n * log(2)
          G: -(n - 1) * log(p)
        prompt: |
          A binary classifier is tested on @{n} examples. On @{n - 1} of them it gives the true class a probability of @{p}. On the last it gives the true class only $q$.

          For what $q$ is its mean log loss exactly that of a model that always says 0.5?
        number:
          answer: exp(G - T)
          decimals: 3
          slips:
            - value: 1 - exp(G - T)
              why: That is the probability given to the wrong class on the last example.
            - value: exp(-T)
              why: That lets the last example use the whole loss. The other @{n - 1} are classified correctly, but they still cost something.
        verify: near(answer * p^(n - 1), 0.5^n)
        steps:
          - title: Find the total loss to be matched
            text: |
              Equal means over the same examples need equal totals. Saying 0.5 costs $\ln(2)$ whatever the label.
              $$@{n}\ln(2) \approx @{fix(T, 4)}$$
          - title: Subtract what the good predictions cost
            text: |
              They add up to $-@{n - 1}\ln(@{p}) \approx @{fix(G, 4)}$. The last example must supply the rest.
              $$@{fix(T, 4)} - @{fix(G, 4)} \approx @{fix(T - G, 3)}$$
          - title: Undo the logarithm
            text: |
              That loss is $-\ln(q)$.
              $$q = e^{-@{fix(T - G, 3)}} \approx @{fix(exp(G - T), 3)}$$
              Any lower, and a model that is right @{n - 1} times in @{n} scores worse than one that knows nothing.
        takeaway: One confident mistake can cancel the log loss gained on many good predictions.
  - id: naive-bayes
    title: Naive Bayes
    cards:
      - title: Multiply the evidence
        text: |
          **Naive Bayes** assumes that features are independent within each class. A class's score is its **prior** probability times the **likelihood** of each observed value.
          $$P(c)\,P(x_1 \mid c)\,P(x_2 \mid c)$$
          A yes-or-no feature that is absent contributes one minus its probability. The largest score wins, and dividing by the total gives a probability.

          Scores of $0.5 \times 0.6 \times 0.3 = 0.09$ for apple and $0.5 \times 0.2 \times 0.1 = 0.01$ for pear make apple 90% likely.
      - title: Never let a count of zero decide
        text: |
          A value never seen in a class would get a likelihood of 0 and wipe out the whole product. **Laplace smoothing** adds 1 to the count of each of the feature's $K$ possible values.
          $$P(v \mid c) = \frac{n_v + 1}{n + K}$$
          Here $n$ counts the class's examples, and $n_v$ those with the value. If none of 7 pears is red and there are 3 colors, red gets $(0 + 1)/(7 + 3) = 0.1$.
      - title: Counting words
        text: |
          For text, **multinomial** naive Bayes treats each word of a message as one draw from its class's vocabulary. In the smoothing formula, $n$ is then the total number of words in that class's training text, and $K$ is the size of the vocabulary shared by all classes.

          A word seen 4 times in 30, with a vocabulary of 20, gets $5/50 = 0.1$. If it appears twice in a message, it is multiplied in twice.
    problems:
      - id: smoothed-weather
        title: A likelihood from a table of counts
        skill: 5
        variants:
          - {cs: [1, 9, 6, 0], os: [30, 8, 2, 4], j: 4, sky: fog}
          - {cs: [0, 11, 7, 3], os: [40, 9, 1, 4], j: 2, sky: rain}
          - {cs: [0, 1, 4, 1], os: [25, 6, 1, 2], j: 3, sky: snow}
        let:
          n: sum(cs)
        prompt: |
          The table counts a ferry's crossings by weather.

          | Weather | Late | On time |
          |---|---|---|
          | Sun | @{cs[1]} | @{os[1]} |
          | Rain | @{cs[2]} | @{os[2]} |
          | Snow | @{cs[3]} | @{os[3]} |
          | Fog | @{cs[4]} | @{os[4]} |

          With Laplace (add-one) smoothing, what is the estimated probability of @{sky}, given that a crossing is late?
        number:
          answer: (cs[j] + 1) / (n + 4)
          decimals: 3
          slips:
            - value: cs[j] / n
              why: That is the raw fraction, with no smoothing.
            - value: (cs[j] + 1) / (n + 1)
              why: That adds only 1 to the total. Each of the four kinds of weather gains a count.
            - value: (cs[j] + 1) / (n + 2)
              why: That adds the number of classes to the total. It should add the number of values that the feature can take.
        verify: padded = cs + 1; near(answer * sum(padded), padded[j])
        steps:
          - title: Keep to the class that is given
            text: |
              Only late crossings matter. There are $@{cs[1]} + @{cs[2]} + @{cs[3]} + @{cs[4]} = @{n}$, and @{cs[j]} of them had @{sky}.
          - title: Add one to every kind of weather
            text: |
              The late counts become @{cs + 1}, so their total grows by 4.
          - title: Divide the new count by the new total
            text: |
              This keeps the four likelihoods adding up to 1, with none of them zero.
              $$\frac{@{cs[j]} + 1}{@{n} + 4} = @{fix((cs[j] + 1) / (n + 4), 3)}$$
        takeaway: Add-one smoothing adds 1 on top and the number of possible values below.
      - id: unseen-word-veto
        title: One word never seen in spam
        skill: 5
        prompt: |
          A naive Bayes filter uses raw word frequencies with no smoothing, and equal priors. A message has ten words that are each 20 times as likely in spam as in normal mail. Its only other word, "seminar," never appeared in the training spam. All eleven words appeared in normal mail.

          What probability of spam does the filter give?
        choice:
          right: Exactly 0
          wrong:
            - text: Almost 1
              why: That would follow if the unseen word were skipped or smoothed. Here its likelihood of zero is multiplied in.
            - text: About 10/11
              why: That lets the words vote. Naive Bayes multiplies their likelihoods.
            - text: Exactly 1/2
              why: The filter does not fall back on its priors. One score is zero and the other is not.
        steps:
          - title: Estimate the odd word's likelihood
            text: |
              Its count in spam is 0, so without smoothing $P(\text{seminar} \mid \text{spam}) = 0$.
          - title: Follow it into both scores
            text: |
              The spam score is a product with a zero in it, so it is 0 whatever the other ten words say. The normal score has no zero factor and stays positive.
          - title: Take spam's share of the total
            text: |
              Zero divided by a positive total is 0. Smoothing would replace the zero with a small number and let the other words count.
        takeaway: Without smoothing, one unseen value overrules all the other evidence.
      - id: present-and-absent
        title: One symptom present, one absent
        skill: 6
        kind: chain
        variants:
          - {pr: 0.2, a1: 0.9, a2: 0.6, b1: 0.2, b2: 0.1}
          - {pr: 0.1, a1: 0.8, a2: 0.7, b1: 0.1, b2: 0.2}
          - {pr: 0.3, a1: 0.7, a2: 0.4, b1: 0.2, b2: 0.1}
        let:
          A: pr * a1 * (1 - a2)
          B: (1 - pr) * b1 * (1 - b2)
        prompt: |
          A naive Bayes model judges bearings by two yes-or-no features. The prior probability that a bearing is worn is @{pr}. The table gives the probability of each symptom within each class.

          | Symptom | Worn | Sound |
          |---|---|---|
          | Noisy | @{a1} | @{b1} |
          | Hot | @{a2} | @{b2} |

          A bearing is noisy but **not** hot. What probability does the model give that it is worn?
        number:
          answer: A / (A + B)
          decimals: 3
          slips:
            - value: A
              why: That is the score for worn. It must be divided by the total of both scores.
            - value: pr * a1 / (pr * a1 + (1 - pr) * b1)
              why: That skips the temperature. Not being hot is evidence too, and it favors a sound bearing.
            - value: a1 * (1 - a2) / (a1 * (1 - a2) + b1 * (1 - b2))
              why: That leaves out the priors, as if half of all bearings were worn.
        verify: near(answer / (1 - answer), (pr / (1 - pr)) * (a1 / b1) * ((1 - a2) / (1 - b2)))
        steps:
          - title: Find the likelihood of the missing symptom
            text: |
              "Not hot" has probability $1 - @{a2} = @{1 - a2}$ for a worn bearing and $1 - @{b2} = @{1 - b2}$ for a sound one.
          - title: Score each class
            text: |
              Independence within a class lets us multiply the prior by both likelihoods. For worn,
              $$@{pr} \times @{a1} \times @{1 - a2} = @{A}$$
              and for sound,
              $$@{1 - pr} \times @{b1} \times @{1 - b2} = @{B}$$
          - title: Scale the scores to add up to one
            text: |
              The bearing must be in one of the two classes.
              $$\frac{@{A}}{@{A} + @{B}} \approx @{fix(A / (A + B), 3)}$$
        takeaway: A yes-or-no feature counts as evidence even when the answer is no.
      - id: review-from-counts
        title: Classifying a three-word review
        skill: 6
        kind: chain
        variants:
          - {gp: 9, sp: 0, gn: 1, sn: 5}
          - {gp: 7, sp: 0, gn: 3, sn: 7}
          - {gp: 11, sp: 1, gn: 3, sn: 5}
        let:
          a: (gp + 1) / 50
          b: (sp + 1) / 50
          c: (gn + 1) / 40
          d: (sn + 1) / 40
          R: (a / c)^2 * (b / d)
          R1: (a / c) * (b / d)
          R2: ((gp + 1) / (gn + 1))^2 * (sp + 1) / (sn + 1) * (20 / 30)^3
        prompt: |
          A multinomial naive Bayes model has equal priors, a vocabulary of 20 words and add-one smoothing. These are its training counts.

          | Word | Positive | Negative |
          |---|---|---|
          | great | @{gp} | @{gn} |
          | slow | @{sp} | @{sn} |
          | All words | 30 | 20 |

          What probability of being positive does it give the review "great great slow"?
        number:
          answer: R / (1 + R)
          decimals: 3
          slips:
            - value: R1 / (1 + R1)
              why: That counts "great" once. A multinomial model multiplies in every occurrence.
            - value: R2 / (1 + R2)
              why: That adds 1 to each count but does not add the vocabulary's 20 to the totals.
        verify: near(log(answer / (1 - answer)), dot([2, 1], [log(gp + 1) - log(gn + 1), log(sp + 1) - log(sn + 1)]) - 3 * log(50 / 40))
        steps:
          - title: Smooth the counts in each class
            text: |
              Each of the 20 words gains a count, so the totals become 50 and 40.

              | Word | Positive | Negative |
              |---|---|---|
              | great | $\frac{@{gp + 1}}{50} = @{a}$ | $\frac{@{gn + 1}}{40} = @{c}$ |
              | slow | $\frac{@{sp + 1}}{50} = @{b}$ | $\frac{@{sn + 1}}{40} = @{d}$ |
          - title: Divide one class's score by the other's
            text: |
              The equal priors cancel, and "great" enters twice. The odds of positive are
              $$\frac{@{a}^2 \times @{b}}{@{c}^2 \times @{d}} \approx @{fix(R, 3)}$$
          - title: Turn the odds into a probability
            text: |
              $$\frac{@{fix(R, 3)}}{1 + @{fix(R, 3)}} \approx @{fix(R / (1 + R), 3)}$$
              So the model labels the review @{R > 1 ? "positive" : "negative"}.
        takeaway: In a multinomial model, smooth over the whole vocabulary and count each repeat of a word.
      - id: duplicated-feature
        title: The same evidence counted twice
        skill: 6
        kind: chain
        variants:
          - {pr: 0.6, post: 0.75}
          - {pr: 0.2, post: 0.6}
          - {pr: 0.375, post: 0.75}
        let:
          o0: pr / (1 - pr)
          o1: post / (1 - post)
          L: o1 / o0
          o2: o1 * L
        prompt: |
          A naive Bayes spam filter has one feature, "contains a link." Its prior for spam is @{pr}, and it gives a message with a link a spam probability of @{post}.

          By mistake the feature's column is duplicated, and the filter is retrained with both copies. What spam probability does it now give that message?
        number:
          answer: o2 / (1 + o2)
          decimals: 3
          slips:
            - value: post
              why: A copy adds no information, but naive Bayes assumes independence and multiplies its likelihood in again.
            - value: o1^2 / (1 + o1^2)
              why: That squares the whole odds, which counts the prior twice too. Only the likelihoods are repeated.
        verify: s = root(f(q) = pr * q / (pr * q + (1 - pr) * 0.1) - post, 0, 1); near(answer, pr * s^2 / (pr * s^2 + (1 - pr) * 0.01))
        steps:
          - title: Write both probabilities as odds
            text: |
              In odds, each feature is one factor. They are $@{pr}/@{1 - pr} = @{o0}$ before seeing the link and $@{post}/@{1 - post} = @{o1}$ after.
          - title: Isolate the factor due to the link
            text: |
              This is how many times as likely a link is in spam as in other mail.
              $$\frac{@{o1}}{@{o0}} = @{L}$$
          - title: Apply it once for each copy
            text: |
              The copy has the same counts, and the model treats it as independent evidence.
              $$@{o0} \times @{L}^2 = @{o2}$$
          - title: Convert back
            text: |
              The filter has grown more confident without learning anything new.
              $$p = \frac{@{o2}}{1 + @{o2}} = @{fix(o2 / (1 + o2), 3)}$$
        takeaway: Naive Bayes counts correlated features as separate evidence, which makes it overconfident.
