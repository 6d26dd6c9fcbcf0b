skills:
  - Find probabilities for Poisson arrival times
  - Merge and split Poisson processes
  - Build a transition matrix
  - Find multistep transition probabilities
  - Find a stationary distribution
  - Solve ruin problems by first-step analysis
lessons:
  - id: poisson-arrivals
    title: Poisson Arrivals
    cards:
      - title: Times and counts
        text: |
          In a **Poisson process** with rate $\lambda$, the count in a stretch of length $t$ is Poisson with mean $\lambda t$. Counts in separate stretches are independent, and the gaps between arrivals are exponential with mean $1/\lambda$.

          Questions about times can be turned into questions about counts. The fifth arrival comes after time $t$ exactly when at most four have come by then.
      - title: Merging and splitting
        text: |
          Independent Poisson streams **merge** into one whose rate is the sum of theirs. Each arrival comes from a given stream with probability equal to that stream's share of the rate.

          If you keep each arrival independently with probability $p$, the kept ones form a Poisson process with rate $p\lambda$. It is independent of the discarded ones.
    problems:
      - id: first-arrival-window
        title: When the first call comes
        skill: 1
        variants:
          - {r: 12, a: 5, b: 10}
          - {r: 6, a: 5, b: 20}
          - {r: 30, a: 3, b: 4}
        let:
          u: r * a / 60
          v: r * b / 60
        prompt: |
          Calls form a Poisson process at @{r} per hour. What is the probability that the first comes between @{a} and @{b} minutes from now?
        number:
          answer: exp(-u) - exp(-v)
          decimals: 3
          slips:
            - value: 1 - exp(u - v)
              why: That allows an earlier call before the window opens.
        verify: near(answer, integrate(f(t) = r / 60 * exp(-r * t / 60), a, b))
        steps:
          - title: Find the expected count by each time
            text: |
              At @{r / 60} calls a minute, the means are @{u} and @{v}.
          - title: Find the chance of still waiting at each
            text: |
              That means a count of zero: $e^{-@{u}} \approx @{fix(exp(-u), 4)}$ and $e^{-@{v}} \approx @{fix(exp(-v), 4)}$.
          - title: Keep the waits that end in between
            text: |
              The difference is about @{fix(exp(-u) - exp(-v), 3)}.
        takeaway: The first arrival is later than a given time exactly when the count so far is zero.
      - id: third-passenger
        title: Waiting for a shuttle to fill
        skill: 1
        kind: chain
        variants:
          - {g: 5, t: 10}
          - {g: 4, t: 12}
          - {g: 2, t: 8}
        let:
          m: t / g
          P: exp(-m) * (1 + m + m^2 / 2)
        prompt: |
          Passengers arrive as a Poisson process, one every @{g} minutes on average. An empty shuttle leaves as soon as it has 3. What is the probability that it leaves within @{t} minutes?
        number:
          answer: 1 - P
          decimals: 3
          slips:
            - value: exp(-m) * m^3 / 6
              why: It has also left if more than 3 have arrived by then.
        verify: near(answer, integrate(f(x) = x^2 * exp(-x / g) / (2 * g^3), 0, t))
        steps:
          - title: Restate the time as a count
            text: |
              It leaves in time if at least 3 arrive, where the mean count is $@{t}/@{g} = @{m}$.
          - title: Add the counts that are too small
            text: |
              They are 0, 1 and 2.
              $$e^{-@{m}}(1 + @{m} + @{m^2 / 2}) \approx @{fix(P, 4)}$$
          - title: Keep everything else
            text: |
              The complement is about @{fix(1 - P, 3)}.
        takeaway: A given arrival has happened by some time when the count is at least that large.
      - id: urgent-stream
        title: Urgent requests from two sources
        skill: 2
        variants:
          - {a: 20, p: 10, b: 8, q: 25}
          - {a: 30, p: 20, b: 10, q: 40}
          - {a: 15, p: 20, b: 4, q: 50}
        let:
          r: (a * p + b * q) / 100
        prompt: |
          Emails and calls arrive as independent Poisson processes, at @{a} and @{b} per hour. Independently, @{p}% of emails and @{q}% of calls are urgent. What is the mean time between urgent requests?
        number:
          answer: 60 / r
          unit: min
          slips:
            - value: 6000 / (a * p) + 6000 / (b * q)
              why: Merging adds the rates, not the waiting times.
        verify: near(answer, 60 * integrate(f(t) = exp(-a * p / 100 * t) * exp(-b * q / 100 * t), 0, Infinity))
        steps:
          - title: Thin each stream
            text: |
              Urgent emails come at @{a * p / 100} per hour, and urgent calls at @{b * q / 100}.
          - title: Merge what is left
            text: |
              Together they form a Poisson process at @{r} per hour.
          - title: Turn the rate into a gap
            text: |
              The mean gap is $60/@{r} = @{60 / r}$ minutes.
        takeaway: Do the splitting and merging with rates, and convert to times at the end.
      - id: given-the-trucks
        title: Traffic on a busy day for trucks
        skill: 2
        variants:
          - {r: 60, p: 10, k: 15}
          - {r: 100, p: 20, k: 30}
          - {r: 80, p: 25, k: 28}
        let:
          c: r * (1 - p / 100)
        prompt: |
          Vehicles pass as a Poisson process at a known rate of @{r} per hour. Each is independently a truck with probability @{p / 100}. Given that @{k} trucks passed in one hour, what is the expected total number of vehicles in that hour?
        choice:
          show: '@{it}'
          right: {value: k + c}
          wrong:
            - value: 100 * k / p
              why: That scales up the other traffic too, but it is independent of the trucks.
            - value: r
              why: The extra trucks do not displace other vehicles.
            - value: r + k
              why: The overall rate already includes the usual trucks.
        run:
          python: |
            from math import lgamma, log, exp
            w = {n: exp(n * log(@{r}) - lgamma(n - @{k} + 1) + (n - @{k}) * log(1 - @{p} / 100) - 200) for n in range(@{k}, 400)}
            print(round(sum(n * x for n, x in w.items()) / sum(w.values())))
        steps:
          - title: Split the traffic in two
            text: |
              Trucks and other vehicles form independent Poisson processes.
          - title: Find the mean of the part that you did not see
            text: |
              The truck count says nothing about it, so it is still $@{r} \times @{1 - p / 100} = @{c}$.
          - title: Add the part that you know
            text: |
              The expected total is $@{k} + @{c} = @{k + c}$.
        takeaway: The pieces of a split Poisson process carry no information about one another.
      - id: race-to-two
        title: A race to two goals
        skill: 2
        kind: chain
        variants:
          - {a: 3, b: 2}
          - {a: 1, b: 4}
          - {a: 7, b: 3}
        let:
          p: a / (a + b)
        prompt: |
          Two teams score as independent Poisson processes, the home team at @{a} per hour and the visitors at @{b}. They play until one has two goals. What is the probability that it is the home team?
        number:
          answer: round(p^2 + 2 * p^2 * (1 - p), 6)
          slips:
            - value: p^2
              why: The home team may concede one goal and still win.
        verify: near(answer, integrate(f(t) = a^2 * t * exp(-a * t) * exp(-b * t) * (1 + b * t), 0, Infinity))
        steps:
          - title: Merge the goals into one stream
            text: |
              Each is independently a home goal with probability $@{a}/@{a + b} = @{p}$. The times no longer matter.
          - title: List the winning sequences
            text: |
              With H for home and V for visitors, they are HH, HVH and VHH.
          - title: Add their probabilities
            text: |
              The total is $@{p}^2 + 2(@{p})^2(@{1 - p}) = @{p^2 + 2 * p^2 * (1 - p)}$.
        takeaway: The order of arrivals from competing Poisson streams is a sequence of coin tosses.
  - id: markov-chains
    title: Markov Chains
    cards:
      - title: Only the present matters
        text: |
          In a **Markov chain**, the next state depends only on the current one. Row $j$ of the **transition matrix** lists the probabilities of moving from state $j$ to each state, so it adds up to 1.

          This chain has the rows $(0.9, 0.1)$ and $(0.5, 0.5)$.
        figures:
          - alt: State A stays with probability 0.9 and moves to B with 0.1. State B stays with 0.5 and moves to A with 0.5.
            diagram: |
              circle 0,0 0.7 "A"
              circle 4,0 0.7 "B"
              curve 0.6,0.4 2,0.8 3.4,0.4 arrow
              curve 3.4,-0.4 2,-0.8 0.6,-0.4 arrow
              curve -0.6,0.4 -1.3,0.5 -1.7,0 -1.3,-0.5 -0.6,-0.4 arrow
              curve 4.6,0.4 5.3,0.5 5.7,0 5.3,-0.5 4.6,-0.4 arrow
              text 2,1.2 "0.1"
              text 2,-1.2 "0.5"
              text -2.3,0 "0.9"
              text 6.3,0 "0.5"
              height 110
      - title: Several steps ahead
        text: |
          To go from one state to another in two steps, multiply along each possible route and add the routes. That is exactly what matrix multiplication does, so the $n$-step probabilities are the entries of $P^n$.

          It is often quicker to carry a single row of probabilities forward, one step at a time.
    problems:
      - id: rows-from-a-diagram
        title: Rows from a diagram
        skill: 3
        prompt: |
          Any probability not shown is the chance of staying put. With columns in the order A, B, C, match each state to its row of the transition matrix.
        figures: &three
          - alt: A moves to B with probability 0.4. B moves to A with 0.1 and to C with 0.3. C moves to B with 0.6.
            diagram: |
              circle 0,0 0.7 "A"
              circle 4,0 0.7 "B"
              circle 8,0 0.7 "C"
              curve 0.6,0.4 2,0.8 3.4,0.4 arrow
              curve 3.4,-0.4 2,-0.8 0.6,-0.4 arrow
              curve 4.6,0.4 6,0.8 7.4,0.4 arrow
              curve 7.4,-0.4 6,-0.8 4.6,-0.4 arrow
              text 2,1.2 "0.4"
              text 2,-1.2 "0.1"
              text 6,1.2 "0.3"
              text 6,-1.2 "0.6"
              height 110
        match:
          - left: State A
            right: (0.6, 0.4, 0)
            why: It can reach B, but not C.
          - left: State B
            right: (0.1, 0.6, 0.3)
            why: It can move either way.
          - left: State C
            right: (0, 0.6, 0.4)
            why: It can reach B, but not A.
        steps:
          - title: Collect the arrows that leave each state
            text: |
              They total 0.4 for A, 0.4 for B and 0.6 for C.
          - title: Fill in the diagonal
            text: |
              The chances of staying make each row total 1, so they are 0.6, 0.6 and 0.4.
          - title: Mark the impossible moves
            text: |
              No arrow joins A and C, so the first row ends in 0 and the last row starts with 0.
        takeaway: A row of a transition matrix describes the arrows going out of one state.
      - id: two-machines
        title: An entry from a description
        skill: 3
        kind: chain
        variants:
          - {f: 0.1, r: 0.6}
          - {f: 0.2, r: 0.8}
          - {f: 0.3, r: 0.4}
        prompt: |
          Each night, a working machine breaks with probability @{f}, and one that was already broken is repaired with probability @{r}. Two machines do this independently, and the state is the number working each morning.

          Find the transition probability from state 1 to state 1.
        number:
          answer: round((1 - f) * (1 - r) + f * r, 6)
          slips:
            - value: (1 - f) * (1 - r)
              why: The count also stays at 1 if one breaks while the other is repaired.
        verify: near(answer + f * (1 - r) + (1 - f) * r, 1)
        steps:
          - title: Find every way to keep the same count
            text: |
              Either both machines stay as they are, or both change.
          - title: Find the probability of each
            text: |
              They are $@{1 - f} \times @{1 - r} = @{(1 - f) * (1 - r)}$ and $@{f} \times @{r} = @{f * r}$.
          - title: Combine them into one entry
            text: |
              The cases are disjoint, so the entry is @{(1 - f) * (1 - r) + f * r}.
        takeaway: One transition between states may cover several different events.
      - id: two-steps-back-home
        title: Two steps through a chain
        skill: 4
        variants:
          - {from: B, to: B, j: 2, k: 2}
          - {from: A, to: B, j: 1, k: 2}
          - {from: C, to: C, j: 3, k: 3}
        let:
          P: '[[0.6, 0.4, 0], [0.1, 0.6, 0.3], [0, 0.6, 0.4]]'
          w: '[P[j, 1] * P[1, k], P[j, 2] * P[2, k], P[j, 3] * P[3, k]]'
        prompt: |
          The chain stays put with whatever probability the arrows leave over. Starting at @{from}, what is the probability of being at @{to} after two steps?
        figures: *three
        number:
          answer: round(sum(w), 6)
          slips:
            - value: P[j, k]^2
              why: Squaring one entry is not the same as squaring the matrix.
        verify: near(answer, ([[0.6, 0.4, 0], [0.1, 0.6, 0.3], [0, 0.6, 0.4]]^2)[j, k])
        steps:
          - title: See where the first step can go
            text: |
              It reaches A, B and C with probabilities @{P[j, 1]}, @{P[j, 2]} and @{P[j, 3]}.
          - title: Find the second step from each
            text: |
              From those states, the chances of being at @{to} next are @{P[1, k]}, @{P[2, k]} and @{P[3, k]}.
          - title: Multiply along the routes and add
            text: |
              That gives $@{w[1]} + @{w[2]} + @{w[3]} = @{sum(w)}$.
        takeaway: A two-step probability adds over every possible middle state, including staying put.
      - id: three-day-forecast
        title: A three-day forecast
        skill: 4
        variants:
          - {a: 0.6, b: 0.2}
          - {a: 0.7, b: 0.1}
          - {a: 0.5, b: 0.4}
        let:
          x: a * a + (1 - a) * b
          y: x * a + (1 - x) * b
        prompt: |
          In a Markov model, a day is wet with probability @{a} after a wet day, and @{b} after a dry one. Monday is wet. What is the probability that Thursday is wet?
        number:
          answer: round(y, 6)
          slips:
            - value: a^3
              why: The days in between need not be wet.
            - value: x
              why: That is Wednesday.
        verify: s = b / (1 - a + b); near(answer, s + (1 - s) * (a - b)^3)
        steps:
          - title: Start from the known day
            text: |
              Tuesday is wet with probability @{a} and dry with probability @{1 - a}.
          - title: Carry the probabilities forward
            text: |
              For Wednesday, $@{a}(@{a}) + @{1 - a}(@{b}) = @{x}$.
          - title: Repeat with the new probabilities
            text: |
              For Thursday, $@{x}(@{a}) + @{1 - x}(@{b}) = @{y}$.
        takeaway: Each step needs only the distribution from the step before.
      - id: unseen-middle-state
        title: The step that nobody saw
        skill: 4
        kind: chain
        variants:
          - {f: 0.1, r: 0.5}
          - {f: 0.2, r: 0.3}
          - {f: 0.3, r: 0.9}
        let:
          u: f * (1 - r)
          v: (1 - f) * f
        prompt: |
          A server follows a Markov chain. Each hour, it goes from up to down with probability @{f}, and from down to up with probability @{r}. It was up at 1:00 and down at 3:00. What is the probability that it was down at 2:00?
        number:
          answer: u / (u + v)
          decimals: 3
          slips:
            - value: f
              why: That ignores what was seen at 3:00.
        verify: near(answer * ([[1 - f, f], [r, 1 - r]]^2)[1, 2], f * (1 - r))
        steps:
          - title: Find the route on which it failed early
            text: |
              Up, down, down has probability $@{f} \times @{1 - r} = @{u}$.
          - title: Find the other route that fits the record
            text: |
              Up, up, down has probability $@{1 - f} \times @{f} = @{v}$.
          - title: Condition on the two together
            text: |
              The early failure's share is $@{u}/@{u + v} \approx @{fix(u / (u + v), 3)}$.
        takeaway: A later observation is evidence about the earlier states of a chain.
  - id: where-chains-end-up
    title: Where Chains End Up
    cards:
      - title: Stationary distributions
        text: |
          A distribution $\pi$ is **stationary** if one more step leaves it unchanged, so $\pi P = \pi$. In words, the probability flowing into each state equals the probability flowing out.

          Solve those equations together with a total of 1. If every state of a finite chain can reach every other, $\pi$ gives the long-run share of time in each.
      - title: First-step analysis
        text: |
          Let $h_k$ be the chance of ruin from a fortune of $k$. If each bet gains 1 with probability $p$ and loses 1 with probability $q$, then
          $$h_k = p\,h_{k+1} + q\,h_{k-1}$$
          Ruin is certain at zero and impossible at the goal. Rearranging shows that each drop in $h$ is $q/p$ times the drop before it.
    problems:
      - id: share-of-downtime
        title: Long-run downtime
        skill: 5
        variants:
          - {f: 0.05, r: 0.45}
          - {f: 0.1, r: 0.3}
          - {f: 0.02, r: 0.48}
        prompt: |
          A machine changes state each day with the probabilities shown, and otherwise stays as it is. In the long run, on what fraction of days is it down?
        figures:
          - alt: Up moves to Down with probability @{f}. Down moves to Up with probability @{r}.
            diagram: |
              circle 0,0 1 "Up"
              circle 5,0 1 "Down"
              curve 0.9,0.5 2.5,0.9 4.1,0.5 arrow
              curve 4.1,-0.5 2.5,-0.9 0.9,-0.5 arrow
              text 2.5,1.3 "@{f}"
              text 2.5,-1.3 "@{r}"
              height 110
        number:
          answer: round(f / (f + r), 6)
          slips:
            - value: f / r
              why: That compares days down with days up, not with all days.
        verify: near(answer, iterate(g(x) = x * (1 - r) + (1 - x) * f, 0, 200))
        steps:
          - title: Name the two shares
            text: |
              If it is down for a fraction $d$ of the days, it is up for $1 - d$.
          - title: Balance the flows
            text: |
              Breakdowns and repairs must be equally frequent, so $@{f}(1 - d) = @{r}d$.
          - title: Solve for the share
            text: |
              It is $@{f}/@{f + r} = @{f / (f + r)}$.
        takeaway: In the long run, a state is entered as often as it is left.
      - id: mean-queue-length
        title: The average length of a queue
        skill: 5
        kind: chain
        variants:
          - {u: 0.2, d: 0.4}
          - {u: 0.3, d: 0.1}
          - {u: 0.1, d: 0.5}
        let:
          r: u / d
          T: 1 + r + r^2
        prompt: |
          A queue holds 0, 1 or 2 jobs. Each step, it grows by one with probability @{u} unless full, and shrinks by one with probability @{d} unless empty. Otherwise it stays the same. Find its long-run average length.
        number:
          answer: (r + 2 * r^2) / T
          decimals: 3
          slips:
            - value: (r + r^2) / T
              why: That is the share of time for which it is not empty.
        verify: near(answer, ([[1 - u, u, 0], [d, 1 - u - d, u], [0, d, 1 - d]]^400 * [0, 1, 2])[1])
        steps:
          - title: Balance the flow between neighboring lengths
            text: |
              Moves up and down must match, so each length is $@{u}/@{d} = @{r}$ times as likely as the one below.
          - title: Write weights for the three states
            text: |
              They are 1, @{r} and @{r^2}, with total @{T}.
          - title: Average the length with those weights
            text: |
              The empty state contributes nothing.
              $$\frac{@{r} + 2(@{r^2})}{@{T}} \approx @{fix((r + 2 * r^2) / T, 3)}$$
        takeaway: When states lie in a line, balance each neighboring pair.
      - id: fair-game-ruin
        title: Ruin in a fair game
        skill: 6
        variants:
          - {a: 3, b: 9}
          - {a: 14, b: 6}
          - {a: 5, b: 45}
        prompt: |
          You have @{a} chips and your opponent has @{b}. On each toss of a fair coin, the loser gives the winner one chip. Play ends when someone has none. What is the probability that it is you?
        number:
          answer: b / (a + b)
          slips:
            - value: 0.5
              why: Each toss is fair, but the player with fewer chips is closer to ruin.
            - value: a / (a + b)
              why: That is your chance of winning everything.
        verify: near(answer * a, (1 - answer) * b)
        steps:
          - title: Condition on one toss
            text: |
              The chance of ruin from any fortune is the average of its two neighbors' chances. So it lies on a straight line.
          - title: Fix the ends of that line
            text: |
              It is 1 with no chips, and 0 with all @{a + b}.
          - title: Read off your own position
            text: |
              It is $1 - @{a}/@{a + b} = @{b / (a + b)}$.
        takeaway: In a fair game, your chance of winning everything is your share of the chips.
      - id: small-bankroll
        title: One chip from ruin
        skill: 6
        variants:
          - {p: 0.6}
          - {p: 0.3}
          - {p: 0.8}
        let:
          q: 1 - p
        prompt: |
          A player starts with 1 chip and stops at 0 or 3. Each bet independently gains a chip with probability @{p}, and otherwise loses one. Find the probability of ending with none.
        number:
          answer: q / (1 - p * q)
          decimals: 3
          slips:
            - value: q
              why: The player may also win at first and be ruined later.
        verify: near(answer, ([[1, 0, 0, 0], [1 - p, 0, p, 0], [0, 1 - p, 0, p], [0, 0, 0, 1]]^200)[2, 1])
        steps:
          - title: Take one step from the start
            text: |
              Let $h_k$ be the chance of ruin from $k$ chips. Then $h_1 = @{q} + @{p}h_2$.
          - title: Take one step from the other live state
            text: |
              A win there ends the game safely, so $h_2 = @{q}h_1$.
          - title: Solve the pair
            text: |
              Substituting gives $h_1 = @{q} + @{p * q}h_1$, so the chance is $@{q}/@{1 - p * q} \approx @{fix(q / (1 - p * q), 3)}$.
        takeaway: Write one equation for each state in which the game is still going.
      - id: biased-ruin
        title: Larger stakes against the odds
        skill: 6
        kind: chain
        variants:
          - {p: 0.4, bet: 10, k: 2, N: 5}
          - {p: 0.4, bet: 5, k: 3, N: 4}
          - {p: 0.25, bet: 20, k: 3, N: 5}
        let:
          r: (1 - p) / p
          w: r.^(0:(N - 1))
          T: sum(w)
          S: sum(w[1:k])
        prompt: |
          A player has @{k * bet} tokens and stops at 0 or @{N * bet}. Each round independently wins @{bet} tokens with probability @{p}, and otherwise loses @{bet}. What is the probability of ruin?
        number:
          answer: 1 - S / T
          decimals: 3
          slips:
            - value: 1 - k / N
              why: That holds only for a fair game.
        run:
          python: |
            h = [1] + [0] * @{N}
            for _ in range(600):
                h = [1] + [@{p} * h[j + 1] + (1 - @{p}) * h[j - 1] for j in range(1, @{N})] + [0]
            print(h[@{k}])
        steps:
          - title: Measure the fortune in stakes
            text: |
              The player starts at @{k} and aims for @{N}.
          - title: Find how the chance of ruin falls from level to level
            text: |
              Each drop is $@{1 - p}/@{p} = @{r}$ times the last. So the @{N} drops have weights 1, @{r}, @{r^2} and so on, which total @{T}.
          - title: Take away the drops below the start
            text: |
              All the drops together take the chance from 1 to 0, and the first @{k} have weight @{S}.
              $$1 - \frac{@{S}}{@{T}} \approx @{fix(1 - S / T, 3)}$$
        takeaway: In a biased game, the chance of ruin changes geometrically with the fortune.
