skills:
  - Find a conditional probability
  - Multiply along a tree of draws
  - Test for independence
  - Find the reliability of a system
  - Use the law of total probability
  - Update with Bayes' theorem
lessons:
  - id: given-that
    title: Given That
    cards:
      - title: Shrink the sample space
        text: |
          Learning that $B$ happened rules out everything outside $B$. The **conditional probability** of $A$ is its share of what remains.
          $$P(A \mid B) = \frac{P(A \cap B)}{P(B)}$$
          If a fair die is known to be even, only three faces are left, so the chance of a six rises to $1/3$.
      - title: Multiply along a path
        text: |
          In a tree, each branch carries a probability given what has happened so far. Multiply along a path, and add over the paths that make up your event.

          With 2 red balls and 1 white, drawn without replacement, two reds have probability $2/3 \times 1/2 = 1/3$.
        figures:
          - alt: The first draw is red with probability 2/3 or white with 1/3. After red, red and white each have 1/2. After white, red has probability 1.
            diagram: |
              point 0,0
              arrow 0,0 2.5,1 "2/3" mid above-left
              arrow 0,0 2.5,-1.4 "1/3" mid below-left
              circle 3,1.1 0.5 "R"
              circle 3,-1.5 0.5 "W"
              arrow 3.5,1.2 6,1.9 "1/2" mid above
              arrow 3.5,1 6,0.3 "1/2" mid below
              arrow 3.5,-1.5 6,-1.5 "1" mid below
              circle 6.5,2 0.5 "R"
              circle 6.5,0.2 0.5 "W"
              circle 6.5,-1.5 0.5 "R"
              height 160
    problems:
      - id: four-from-a-table
        title: Conditions from a table
        skill: 1
        prompt: |
          The table gives joint probabilities for one commute. Match each probability to its value.

          | | Late | On time |
          |---|---|---|
          | Rain | 0.12 | 0.08 |
          | Dry | 0.18 | 0.62 |
        match:
          - left: Late, given rain
            right: '0.6'
            why: It is 0.12 out of the row total 0.20.
          - left: Rain, given late
            right: '0.4'
            why: It is 0.12 out of the column total 0.30.
          - left: Late, given dry
            right: '0.225'
            why: It is 0.18 out of the row total 0.80.
          - left: Late
            right: '0.3'
            why: With no condition, add the whole column.
        steps:
          - title: Total the rows and columns
            text: |
              Rain has 0.20, dry has 0.80, and late has 0.30.
          - title: Condition on the weather by staying in one row
            text: |
              That gives $0.12/0.20 = 0.6$ and $0.18/0.80 = 0.225$.
          - title: Condition on lateness by staying in one column
            text: |
              Rain's share of it is $0.12/0.30 = 0.4$.
        takeaway: The event after "given" supplies the denominator.
      - id: given-at-least-one
        title: Given that something went wrong
        skill: 1
        kind: chain
        variants:
          - {a: 0.2, b: 0.15, c: 0.05}
          - {a: 0.3, b: 0.1, c: 0.08}
          - {a: 0.12, b: 0.09, c: 0.06}
        prompt: |
          A tile is chipped with probability @{a}, stained with probability @{b}, and both with probability @{c}. A tile with any flaw is rejected. What is the probability that a rejected tile has both flaws?
        number:
          answer: c / (a + b - c)
          decimals: 3
          slips:
            - value: c / (a + b)
              why: That denominator counts tiles with both flaws twice.
        verify: near(answer / (1 - answer), c / ((a - c) + (b - c)))
        steps:
          - title: Find the probability of the condition
            text: |
              Rejection is a union: $@{a} + @{b} - @{c} = @{a + b - c}$.
          - title: Find the part of it that you want
            text: |
              Every tile with both flaws is rejected, so that part is still @{c}.
          - title: Take the share
            text: |
              It is $@{c}/@{a + b - c} \approx @{fix(c / (a + b - c), 3)}$.
        takeaway: When an event lies inside the condition, just divide their probabilities.
      - id: one-of-each-color
        title: Two socks that differ
        skill: 2
        variants:
          - {a: 4, b: 6}
          - {a: 3, b: 9}
          - {a: 5, b: 2}
        let:
          n: a + b
        prompt: |
          A drawer has @{a} black socks and @{b} gray ones. You take two at random, without replacement. What is the probability that their colors differ?
        choice:
          show: '$@{frac(it)}$'
          right: {value: 2 * a * b / (n * (n - 1))}
          wrong:
            - value: a * b / (n * (n - 1))
              why: That follows only one of the two orders.
            - value: 2 * a * b / n^2
              why: The second sock comes from a smaller drawer.
            - value: 1 - 2 * a * b / (n * (n - 1))
              why: That is the chance that they match.
        verify: near(answer, 1 - (combinations(a, 2) + combinations(b, 2)) / combinations(a + b, 2))
        steps:
          - title: Follow the path black, then gray
            text: |
              After one black sock, all @{b} gray ones are among the @{n - 1} left.
              $$\frac{@{a}}{@{n}} \times \frac{@{b}}{@{n - 1}} = @{frac(a * b, n * (n - 1))}$$
          - title: Follow the opposite order
            text: |
              The numerators just change places, so it has the same probability.
          - title: Add the two paths
            text: |
              Together they give $@{frac(2 * a * b, n * (n - 1))}$.
        takeaway: An event that ignores order usually covers several paths of the tree.
      - id: first-good-battery
        title: The first battery that works
        skill: 2
        variants:
          - {d: 4, g: 3}
          - {d: 3, g: 5}
          - {d: 6, g: 4}
        let:
          n: d + g
          p: d * (d - 1) * g / (n * (n - 1) * (n - 2))
        prompt: |
          A box holds @{d} dead batteries and @{g} good ones. You test them in random order, setting each aside. What is the probability that the first good one is the third tested?
        number:
          answer: p
          decimals: 3
          slips:
            - value: g / (n - 2)
              why: That takes two dead batteries as given. Their probability has to be multiplied in too.
            - value: d^2 * g / n^3
              why: That puts each tested battery back.
        verify: near(answer, combinations(d + g - 3, g - 1) / combinations(d + g, g))
        steps:
          - title: Spell out the path
            text: |
              The results must be dead, dead, good.
          - title: Update the box at each draw
            text: |
              The total falls from @{n} to @{n - 1} to @{n - 2}, and only dead batteries have left.
          - title: Multiply the branches
            text: |
              Each is conditional on the earlier ones.
              $$\frac{@{d}}{@{n}} \times \frac{@{d - 1}}{@{n - 1}} \times \frac{@{g}}{@{n - 2}} \approx @{fix(p, 3)}$$
        takeaway: A first success on a given try includes all the failures before it.
      - id: both-given-one
        title: A glimpse of a pair
        skill: 2
        kind: chain
        variants:
          - {r: 4, w: 3}
          - {r: 5, w: 5}
          - {r: 3, w: 6}
        let:
          T: (r + w) * (r + w - 1)
        prompt: |
          Two balls are drawn without replacement from @{r} red and @{w} white. You ask whether at least one is red, and the truthful answer is yes. What is the probability that both are red?
        number:
          answer: r * (r - 1) / (T - w * (w - 1))
          decimals: 3
          slips:
            - value: (r - 1) / (r + w - 1)
              why: That would be right if you knew that a particular ball was red.
        verify: near(answer, combinations(r, 2) / (combinations(r, 2) + r * w))
        steps:
          - title: Find the path with two reds
            text: |
              Multiplying its branches gives $@{r * (r - 1)}/@{T}$.
          - title: Find what the answer rules out
            text: |
              Only two whites are excluded, with probability $@{w * (w - 1)}/@{T}$. That leaves $@{T - w * (w - 1)}/@{T}$.
          - title: Condition on what is left
            text: |
              The denominators cancel: $@{r * (r - 1)}/@{T - w * (w - 1)} \approx @{fix(r * (r - 1) / (T - w * (w - 1)), 3)}$.
        takeaway: Knowing about "at least one" is different from knowing about "the first one".
  - id: independence
    title: Independence
    cards:
      - title: News that changes nothing
        text: |
          Two events are **independent** when learning one does not change the probability of the other. The test is
          $$P(A \cap B) = P(A)\,P(B)$$
          This is very different from being disjoint. If two events of positive probability cannot both happen, then seeing one tells you a great deal about the other.
      - title: Series and parallel
        text: |
          Parts in **series** must all work, so for independent parts you multiply their reliabilities. Parts in **parallel** fail only together, so you multiply their chances of failing.

          Two parts with reliability 0.5 give 0.25 in series and 0.75 in parallel. For a larger system, replace one such group at a time by a single part.
    problems:
      - id: independent-of-first-die
        title: An event that ignores the first die
        skill: 3
        prompt: |
          Two fair six-sided dice are rolled. Which event is independent of "the first die shows 4"?
        choice:
          right: The total is 7
          wrong:
            - text: The total is 8
              why: Its probability rises from 5/36 to 6/36.
            - text: The total is 3
              why: It becomes impossible, which is a change.
            - text: The second die is higher
              why: Its probability falls from 15/36 to 12/36.
        steps:
          - title: Find each probability with no information
            text: |
              Out of 36 outcomes, totals of 7, 8 and 3 have 6, 5 and 2. The second die is higher in 15.
          - title: Find each again, given the 4
            text: |
              Totals of 7 and 8 each need one particular face. A total of 3 has none, and a higher die has two.
          - title: Look for no change
            text: |
              Only the total of 7 stays at $1/6$.
        takeaway: Independence is a numerical fact, and it can hold for events that share a die.
      - id: make-independent
        title: A probability fixed by independence
        skill: 3
        kind: chain
        variants:
          - {a: 0.4, u: 0.7}
          - {a: 0.2, u: 0.8}
          - {a: 0.5, u: 0.65}
        prompt: |
          Suppose that $P(A) = @{a}$ and $P(A \cup B) = @{u}$. What must $P(B)$ be for $A$ and $B$ to be independent?
        number:
          answer: round((u - a) / (1 - a), 6)
          slips:
            - value: u - a
              why: That makes the events disjoint.
        verify: near((1 - a) * (1 - answer), 1 - u)
        steps:
          - title: Express the overlap
            text: |
              Write $p$ for $P(B)$. Independence makes the overlap $@{a}p$.
          - title: Put it into the addition rule
            text: |
              That gives $@{a} + p - @{a}p = @{u}$.
          - title: Solve the linear equation
            text: |
              From $@{1 - a}p = @{u - a}$, the probability is @{(u - a) / (1 - a)}.
        takeaway: Independent events of positive probability always overlap.
      - id: one-part-with-backup
        title: A system with a backup
        skill: 4
        variants:
          - {a: 0.9, b: 0.8, c: 0.7}
          - {a: 0.95, b: 0.6, c: 0.5}
          - {a: 0.8, b: 0.9, c: 0.6}
        let:
          P: 1 - (1 - b) * (1 - c)
        prompt: |
          Each part works independently, with the probability shown. The system works if some route from S to T has only working parts. Find its reliability.
        figures:
          - alt: From S, a part marked @{a} leads to two parallel parts marked @{b} and @{c}, which both lead to T.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3; node [shape=box]
                S [shape=plain]; T [shape=plain]; a [label="@{a}"]; b [label="@{b}"]; c [label="@{c}"]
                S -> a; a -> b; a -> c; b -> T; c -> T
              }
        number:
          answer: round(a * P, 6)
          slips:
            - value: a * b * c
              why: Only one of the two branches is needed.
        verify: near(answer, a * b + a * c - a * b * c)
        steps:
          - title: Find when the parallel pair fails
            text: |
              Both must fail, with probability $@{1 - b} \times @{1 - c} = @{1 - P}$.
          - title: Replace the pair by one part
            text: |
              It has reliability @{P}.
          - title: Combine it with the part in series
            text: |
              Both are needed, so the result is $@{a} \times @{P} = @{a * P}$.
        takeaway: A system is never more reliable than a part that every route uses.
      - id: rank-the-designs
        title: Four ways to add spares
        skill: 4
        kind: chain
        prompt: |
          A machine needs a working pump and a working valve. Every part works independently with probability 0.8. Order these designs from least to most reliable.
        order:
          - text: One pump and one valve
            why: Its reliability is 0.64.
          - text: Either of two pumps, with one valve
            why: Its reliability is 0.768.
          - text: Either of two separate pump-valve lines
            why: Its reliability is 0.8704.
          - text: Either of two pumps, with either of two valves
            why: Its reliability is 0.9216.
        steps:
          - title: Work out the two basic groups
            text: |
              A series pair has $0.8^2 = 0.64$, and a parallel pair has $1 - 0.2^2 = 0.96$.
          - title: Build the designs with spare parts
            text: |
              One spare gives $0.96 \times 0.8 = 0.768$, and two give $0.96^2 = 0.9216$.
          - title: Build the design with a spare line
            text: |
              It gives only $1 - 0.36^2 = 0.8704$, since one line's pump cannot use the other's valve.
        takeaway: With the same parts, backing up each part beats backing up the whole system.
      - id: two-of-three
        title: A majority of sensors
        skill: 4
        kind: chain
        variants:
          - {a: 0.9, b: 0.8, c: 0.7}
          - {a: 0.6, b: 0.9, c: 0.5}
          - {a: 0.8, b: 0.6, c: 0.6}
        let:
          u: b + c - b * c
        prompt: |
          A controller runs if at least two of its three sensors work. They work independently, with probabilities @{a}, @{b} and @{c}. What is the probability that it runs?
        figures:
          - alt: Three sensors all feed a voter, which needs two of the three.
            graph: |
              digraph {
                ranksep=0.3; node [shape=box]
                a [label="@{a}"]; b [label="@{b}"]; c [label="@{c}"]; v [label="2 of 3"]
                {a b c} -> v
              }
        number:
          answer: round(a * u + (1 - a) * b * c, 6)
          slips:
            - value: a * u + (1 - a) * b * c - a * b * c
              why: It also runs when all three work.
        verify: near(answer, a * b + a * c + b * c - 2 * a * b * c)
        steps:
          - title: Suppose that the first sensor works
            text: |
              Then the others act in parallel: $1 - @{1 - b} \times @{1 - c} = @{u}$.
          - title: Suppose that it fails
            text: |
              Then they act in series: $@{b} \times @{c} = @{b * c}$.
          - title: Weight the two cases
            text: |
              The total is $@{a}(@{u}) + @{1 - a}(@{b * c}) = @{a * u + (1 - a) * b * c}$.
        takeaway: Conditioning on one part can turn an awkward system into two simple ones.
  - id: causes-and-evidence
    title: Causes and Evidence
    cards:
      - title: Average over the cases
        text: |
          Suppose that exactly one of several cases must hold. The **law of total probability** weights an event's chance in each case by the chance of that case.
          $$P(E) = \sum_k P(H_k)\,P(E \mid H_k)$$
          A coin that is equally likely to be fair or two-headed shows heads with probability $0.25 + 0.5 = 0.75$.
      - title: Bayes' theorem
        text: |
          Once the evidence is seen, each case's new probability is its share of that total.
          $$P(H \mid E) = \frac{P(H)\,P(E \mid H)}{P(E)}$$
          For that coin, the two-headed case supplied 0.5 of the 0.75. So one head raises its probability from the **prior** $1/2$ to the **posterior** $2/3$, which becomes the prior for the next toss.

          As **odds**, it goes from 1 to 1 up to 2 to 1, because a head is twice as likely from that coin.
    problems:
      - id: three-suppliers
        title: Parts from three suppliers
        skill: 5
        variants:
          - {s: [50, 30, 20], d: [1, 3, 8]}
          - {s: [60, 30, 10], d: [2, 4, 9]}
          - {s: [20, 10, 70], d: [5, 6, 1]}
        prompt: |
          The table gives each supplier's share of a factory's parts, and the percent of its own parts that are faulty. What percent of all the parts are faulty?

          | Supplier | Share | Faulty |
          |---|---|---|
          | X | @{s[1]}% | @{d[1]}% |
          | Y | @{s[2]}% | @{d[2]}% |
          | Z | @{s[3]}% | @{d[3]}% |
        number:
          answer: dot(s, d) / 100
          unit: '%'
          slips:
            - value: mean(d)
              why: That gives the suppliers equal shares.
        verify: abs(dot(s, d - answer)) < 1e-9
        steps:
          - title: Picture a batch of 1000 parts
            text: |
              On average, the suppliers provide @{10 * s[1]}, @{10 * s[2]} and @{10 * s[3]} of them.
          - title: Apply each fault rate to its own supplier
            text: |
              That gives @{s[1] * d[1] / 10}, @{s[2] * d[2] / 10} and @{s[3] * d[3] / 10} faulty parts.
          - title: Pool them
            text: |
              There are @{dot(s, d) / 10} in 1000, or @{dot(s, d) / 100}%.
        takeaway: An overall rate is an average weighted by the sizes of the groups.
      - id: transfer-a-ball
        title: A ball moved unseen
        skill: 5
        kind: chain
        variants:
          - {r: 3, w: 2, s: 1, t: 4}
          - {r: 1, w: 3, s: 4, t: 2}
          - {r: 4, w: 1, s: 2, t: 5}
        let:
          q: r / (r + w)
          n: s + t + 1
        prompt: |
          Jar 1 has @{r} red and @{plural(w, "white ball")}. Jar 2 has @{s} red and @{t} white. A random ball is moved from jar 1 to jar 2, and then a random ball is drawn from jar 2. What is the probability that it is red?
        number:
          answer: (q * (s + 1) + (1 - q) * s) / n
          decimals: 3
          slips:
            - value: (r + s) / (r + w + s + t)
              why: That pours the two jars together.
        verify: near(answer, (r / (r + w) + s) / (s + t + 1))
        steps:
          - title: Split on the color that was moved
            text: |
              It is red with probability @{q}.
          - title: Find the chance of red in each case
            text: |
              Jar 2 now has @{n} balls, of which either @{s + 1} or @{s} are red.
            figures:
              - alt: Moving red, with probability @{q}, leads to red with probability @{s + 1}/@{n}. Moving white, with probability @{1 - q}, leads to red with probability @{s}/@{n}.
                diagram: |
                  point 0,0
                  arrow 0,0 2.5,0.9 "@{q}" mid above-left
                  arrow 0,0 2.5,-0.9 "@{round(1 - q, 4)}" mid below-left
                  circle 3,1 0.5 "R"
                  circle 3,-1 0.5 "W"
                  arrow 3.5,1 6,1 "@{s + 1}/@{n}" mid above
                  arrow 3.5,-1 6,-1 "@{s}/@{n}" mid below
                  circle 6.5,1 0.5 "R"
                  circle 6.5,-1 0.5 "R"
                  height 120
          - title: Add the two paths
            text: |
              Each is weighted by its first branch.
              $$\frac{@{q}(@{s + 1}) + @{1 - q}(@{s})}{@{n}} \approx @{fix((q + s) / n, 3)}$$
        takeaway: When an unseen event matters, condition on it and average.
      - id: positive-screen
        title: A positive screening test
        skill: 6
        variants:
          - {p: 1, s: 90, f: 5}
          - {p: 2, s: 95, f: 4}
          - {p: 0.5, s: 98, f: 2}
        let:
          tp: p * s
          fp: (100 - p) * f
        prompt: |
          A condition affects @{p}% of the people screened. The test is positive for @{s}% of those who have it, and for @{f}% of those who do not.

          What is the probability that someone who tests positive has the condition?
        number:
          answer: tp / (tp + fp)
          decimals: 3
          slips:
            - value: s / 100
              why: That is the chance of a positive given the condition, not the reverse.
        verify: near(answer / (1 - answer), p / (100 - p) * s / f)
        steps:
          - title: Split an imagined 10,000 people by condition
            text: |
              We expect @{100 * p} to have it and @{10000 - 100 * p} not to.
          - title: Count the positives in each group
            text: |
              There are @{tp} true positives and @{fp} false ones.
          - title: Look only at the positives
            text: |
              The true ones make up $@{tp}/@{tp + fp} \approx @{fix(tp / (tp + fp), 3)}$.
        takeaway: For a rare condition, a small false positive rate can outweigh all the true positives.
      - id: reverse-the-tree
        title: A message that slipped through
        skill: 6
        variants:
          - {p: 0.4, s: 0.9, f: 0.05}
          - {p: 0.7, s: 0.8, f: 0.1}
          - {p: 0.5, s: 0.85, f: 0.02}
        let:
          u: p * (1 - s)
          v: (1 - p) * (1 - f)
        prompt: |
          The tree shows how often mail is spam, and how often each kind is flagged. A message is **not** flagged. What is the probability that it is spam?
        figures:
          - alt: Mail is spam with probability @{p}, and otherwise real. Spam is flagged with probability @{s}, and real mail with probability @{f}.
            diagram: |
              point 0,0
              arrow 0,0 2.4,1 "@{p}" mid above-left
              arrow 0,0 2.4,-1 "@{round(1 - p, 4)}" mid below-left
              rect 2.4,0.5 4.2,1.5 "Spam"
              rect 2.4,-1.5 4.2,-0.5 "Real"
              arrow 4.2,1 6.6,1 "@{s}" mid above
              arrow 4.2,-1 6.6,-1 "@{f}" mid below
              rect 6.6,0.5 8.4,1.5 "Flag"
              rect 6.6,-1.5 8.4,-0.5 "Flag"
              height 120
        number:
          answer: u / (u + v)
          decimals: 3
          slips:
            - value: u
              why: That is a share of all mail, not of the unflagged mail.
        verify: t = p * s + (1 - p) * f; near(answer * (1 - t) + p * s, p)
        steps:
          - title: Supply the missing branches
            text: |
              Spam escapes with probability @{1 - s}, and real mail passes with probability @{1 - f}.
          - title: Multiply along both unflagged paths
            text: |
              They give $@{p} \times @{1 - s} = @{u}$ and $@{1 - p} \times @{1 - f} = @{v}$.
          - title: Take the share that is spam
            text: |
              It is $@{u}/@{u + v} \approx @{fix(u / (u + v), 3)}$.
        takeaway: A negative result is evidence too, and it is handled in just the same way.
      - id: run-of-heads
        title: A suspicious run of heads
        skill: 6
        kind: chain
        variants:
          - {m: 20, c: 90}
          - {m: 50, c: 95}
          - {m: 10, c: 80}
        let:
          need: (m - 1) * c / (100 - c)
          n: floor(log2(need)) + 1
        prompt: |
          One of @{m} coins has two heads, and the rest are fair. You pick one at random and keep tossing it. How many heads in a row does it take to be more than @{c}% sure that it is the two-headed coin?
        number:
          answer: n
          slips:
            - value: ceil(log2(100 / (100 - c)))
              why: That makes the run unlikely for one fair coin, but ignores how many fair coins there are.
        verify: f(k) = (1 / m) / (1 / m + (1 - 1 / m) * 0.5^k); f(answer) > c / 100 and f(answer - 1) <= c / 100
        steps:
          - title: Write the prior and the target as odds
            text: |
              The odds start at 1 to @{m - 1}, and must pass @{c / (100 - c)} to 1.
          - title: Find what each head does
            text: |
              A head is twice as likely from the special coin, so it doubles the odds. We need $2^n > @{need}$.
          - title: Find the first power that is enough
            text: |
              Since $2^@{n - 1} = @{2^(n - 1)}$ and $2^@{n} = @{2^n}$, it takes @{n} heads.
        takeaway: Each independent piece of evidence multiplies the odds by its likelihood ratio.
