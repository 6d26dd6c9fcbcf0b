skills:
  - Write events with set operations
  - Check probabilities against the axioms
  - Use complements for "at least one"
  - Use the addition rule
  - Work with three overlapping events
  - Find probabilities from areas
lessons:
  - id: events-and-axioms
    title: Events and Axioms
    cards:
      - title: Events are sets
        text: |
          An **event** is a set of outcomes. The union $A \cup B$ means that at least one of them happens, the intersection $A \cap B$ means that both do, and the complement $A^c$ means that $A$ does not.

          "Neither" is the complement of the union. "Not both" is the complement of the intersection, which is a weaker statement.
      - title: Three axioms
        text: |
          Probabilities are never negative, the whole sample space has probability 1, and the probabilities of **disjoint** events add.

          Everything else follows from these. An event and its complement add up to 1. And if one event lies inside another, it cannot be the more probable of the two.
    problems:
      - id: two-pumps
        title: Describing two pumps
        skill: 1
        prompt: |
          $A$ is the event that the first of two pumps **works**, and $B$ that the second does. Match each description to its event.
        match:
          - left: Both fail
            right: $(A \cup B)^c$
            why: It is false that at least one works.
          - left: At least one fails
            right: $(A \cap B)^c$
            why: It is false that both work.
          - left: Only the second works
            right: $A^c \cap B$
            why: The first fails and the second works.
          - left: At most one fails
            right: $A \cup B$
            why: That leaves at least one working.
        steps:
          - title: Restate each description in terms of working
            text: |
              "Both fail" is "none works". "At least one fails" is "not both work", and "at most one fails" is "at least one works".
          - title: Translate the connecting words
            text: |
              "At least one" is a union, and "both" is an intersection.
          - title: Attach the complements
            text: |
              "None" negates the union, and "not both" negates the intersection. "Only the second" negates $A$ alone.
        takeaway: Rephrase an event using the events that you were given before reaching for symbols.
      - id: network-failure
        title: A link that goes down
        skill: 1
        kind: chain
        prompt: |
          A signal gets from S to T if every box on some route works. $A$, $B$ and $C$ are the events that those boxes work. Which event says that the signal does **not** get through?
        figures:
          - alt: S leads to box A, which leads to both B and C. Each of B and C leads to T.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3; node [shape=box]
                S [shape=plain]; T [shape=plain]
                S -> A; A -> B; A -> C; B -> T; C -> T
              }
        choice:
          right: $A^c \cup (B^c \cap C^c)$
          wrong:
            - text: $A^c \cap (B^c \cup C^c)$
              why: A failure of A is enough on its own.
            - text: $A^c \cup B^c \cup C^c$
              why: If only B fails, the signal still passes through C.
            - text: $A^c \cap B^c \cap C^c$
              why: That is just one of several ways to fail.
        steps:
          - title: Write the event that it works
            text: |
              It needs A and one of the branches, which is $A \cap (B \cup C)$.
          - title: Negate the outer operation
            text: |
              Either requirement can fail, giving $A^c \cup (B \cup C)^c$.
          - title: Negate the inner one
            text: |
              The branches fail only together, so $(B \cup C)^c$ is $B^c \cap C^c$.
        takeaway: Taking a complement swaps unions with intersections.
      - id: possible-assignment
        title: Numbers that could be right
        skill: 2
        prompt: |
          Which list could give $P(A)$, $P(B)$ and $P(A \cap B)$, in that order?
        choice:
          right: 0.7, 0.6, 0.4
          wrong:
            - text: 0.7, 0.6, 0.2
              why: The union would have probability 1.1.
            - text: 0.3, 0.6, 0.4
              why: The intersection cannot be more likely than $A$.
            - text: 0.8, 0.5, 0
              why: Disjoint events cannot have a total of 1.3.
        steps:
          - title: Split the sample space into disjoint regions
            text: |
              They are both, only $A$, only $B$, and neither. All four need a probability of at least zero.
          - title: Look for a negative region
            text: |
              With 0.3, 0.6, 0.4, "only $A$" gets −0.1. In two other lists, "neither" gets −0.1 or −0.3.
          - title: Check the remaining list
            text: |
              With 0.7, 0.6, 0.4, the regions get 0.4, 0.3, 0.2 and 0.1.
        takeaway: An assignment is possible when every smallest region gets a nonnegative share and the shares total 1.
      - id: weighted-spinner
        title: A weighted spinner
        skill: 2
        variants:
          - {n: 6}
          - {n: 8}
          - {n: 10}
        let:
          T: n * (n + 1) / 2
          h: floor(n / 2)
        prompt: |
          A spinner shows a number from 1 to @{n}, and the probability of each number is proportional to that number. What is the probability of an even result?
        number:
          answer: h * (h + 1) / T
          decimals: 3
          slips:
            - value: h / n
              why: That treats the numbers as equally likely.
        verify: near(answer, 1 - sumOf(f(k) = k * mod(k, 2), 1, n) / sumOf("x", 1, n))
        steps:
          - title: Use the total to find the constant
            text: |
              If $P(k) = ck$, then adding over all the numbers gives $@{T}c = 1$.
          - title: Add the weights in the event
            text: |
              The even numbers @{2 * (1:h)} total @{h * (h + 1)}.
          - title: Scale by the constant
            text: |
              The probability is $@{h * (h + 1)}/@{T} \approx @{fix(h * (h + 1) / T, 3)}$.
        takeaway: Weights become probabilities when you divide by their total.
      - id: least-overlap
        title: The smallest possible overlap
        skill: 2
        kind: chain
        variants:
          - {p: [0.9, 0.85, 0.8]}
          - {p: [0.95, 0.7, 0.75]}
          - {p: [0.98, 0.9, 0.84]}
        prompt: |
          A product passes three inspections with probabilities @{p[1]}, @{p[2]} and @{p[3]}. Nothing is known about how the results are related.

          What is the smallest possible probability that it passes all three?
        number:
          answer: round(sum(p) - 2, 4)
          slips:
            - value: prod(p)
              why: That assumes independence, and the truth can be worse.
            - value: min(p)
              why: That is the largest possible value.
        verify: near(answer, integrate(f(x) = 1, (1 - p[1]) + (1 - p[2]), p[3]))
        steps:
          - title: Switch to the failures
            text: |
              They have probabilities @{1 - p[1]}, @{1 - p[2]} and @{1 - p[3]}.
          - title: Make their union as large as possible
            text: |
              That happens when they are disjoint, and then they add up to @{3 - sum(p)}.
          - title: See what must be left
            text: |
              Passing everything has probability at least $1 - @{3 - sum(p)} = @{sum(p) - 2}$.
        takeaway: The probability of a union never exceeds the sum of the separate probabilities.
  - id: unions
    title: At Least One
    cards:
      - title: Go through the complement
        text: |
          "At least one" can happen in many ways, but it fails in only one, when none happens. For independent tries, multiply the chances of failing.
          $$P(\text{at least one}) = 1 - (1 - p)^n$$
          Three tosses of a fair coin show at least one head with probability $1 - 1/8 = 7/8$.
      - title: The addition rule
        text: |
          Adding two probabilities counts their overlap twice, so subtract it once.
          $$\begin{aligned} P(A \cup B) = {} & P(A) + P(B) \\ & - P(A \cap B) \end{aligned}$$
          A card is a king or a heart in $4 + 13 - 1 = 16$ ways, because the king of hearts is in both groups. Only for disjoint events can the last term be left out.
    problems:
      - id: some-sensor-fires
        title: Three smoke sensors
        skill: 3
        variants:
          - {p: [0.6, 0.5, 0.7]}
          - {p: [0.8, 0.4, 0.3]}
          - {p: [0.9, 0.6, 0.2]}
        prompt: |
          In a test fire, three sensors go off independently, with probabilities @{p[1]}, @{p[2]} and @{p[3]}. What is the probability that at least one goes off?
        number:
          answer: round(1 - prod(1 - p), 6)
          slips:
            - value: 1 - prod(p)
              why: That is the chance that at least one stays silent.
        verify: near(answer, p[1] + (1 - p[1]) * (p[2] + (1 - p[2]) * p[3]))
        steps:
          - title: Name the only way to miss the fire
            text: |
              All three sensors would have to stay silent.
          - title: Find its probability
            text: |
              By independence, it is $@{1 - p[1]} \times @{1 - p[2]} \times @{1 - p[3]} = @{prod(1 - p)}$.
          - title: Take the complement
            text: |
              That leaves @{1 - prod(1 - p)}.
        takeaway: The opposite of "at least one" is "none", not "all".
      - id: tries-for-confidence
        title: Enough tries to be confident
        skill: 3
        kind: chain
        variants:
          - {p: 0.2, c: 0.95}
          - {p: 0.1, c: 0.9}
          - {p: 0.35, c: 0.99}
        let:
          r: log(1 - c) / log(1 - p)
        prompt: |
          Each seed sprouts independently with probability @{p}. How many must you plant so that the probability of at least one sprouting is @{c} or more?
        number:
          answer: ceil(r)
          slips:
            - value: ceil(c / p)
              why: Adding the chances treats the seeds as if no two could both sprout.
            - value: floor(r)
              why: Rounding down leaves you just short of the target.
        verify: 1 - binomialPmf(0, answer, p) >= c and 1 - binomialPmf(0, answer - 1, p) < c
        steps:
          - title: Put a limit on total failure
            text: |
              With $n$ seeds, we need $@{1 - p}^n \le @{1 - c}$.
          - title: Solve with logarithms
            text: |
              Dividing by a negative logarithm flips the inequality, so $n$ must be at least
              $$\frac{\ln @{1 - c}}{\ln @{1 - p}} \approx @{fix(r, 2)}$$
          - title: Choose a whole number
            text: |
              The first that is large enough is @{ceil(r)}.
        takeaway: The chance of total failure shrinks geometrically with the number of tries.
      - id: neither-event
        title: Neither kind of delay
        skill: 4
        variants:
          - {a: 0.3, b: 0.25, c: 0.1}
          - {a: 0.4, b: 0.35, c: 0.2}
          - {a: 0.15, b: 0.2, c: 0.08}
        prompt: |
          Your bus is late with probability @{a}, and your train with probability @{b}. Both are late with probability @{c}. What is the probability that neither is late?
        number:
          answer: round(1 - a - b + c, 6)
          slips:
            - value: 1 - a - b
              why: That removes the days with both delays twice.
            - value: (1 - a) * (1 - b)
              why: These delays are not independent.
        verify: near(answer + (a - c) + (b - c) + c, 1)
        steps:
          - title: Identify the opposite event
            text: |
              It is that at least one is late, which is a union.
          - title: Apply the addition rule
            text: |
              The union has probability $@{a} + @{b} - @{c} = @{a + b - c}$.
          - title: Subtract from 1
            text: |
              Neither is late with probability @{1 - a - b + c}.
        takeaway: The addition rule holds whether or not the events are independent.
      - id: overlap-from-exactly-one
        title: Owning both devices
        skill: 4
        kind: chain
        variants:
          - {a: 0.6, b: 0.5, x: 0.4}
          - {a: 0.7, b: 0.3, x: 0.56}
          - {a: 0.45, b: 0.4, x: 0.25}
        prompt: |
          A random student has a laptop with probability @{a} and a tablet with probability @{b}. The probability of having **exactly one** of them is @{x}. What is the probability of having both?
        number:
          answer: round((a + b - x) / 2, 6)
          slips:
            - value: a + b - x
              why: That treats "exactly one" as "at least one".
        verify: near((a - answer) + (b - answer), x)
        steps:
          - title: Write the union in one way
            text: |
              Call the overlap $t$. The addition rule gives $@{a + b} - t$.
          - title: Write it in another
            text: |
              "At least one" is "exactly one" or "both", so it is also $@{x} + t$.
          - title: Set them equal
            text: |
              Then $2t = @{a + b - x}$, so the overlap is @{(a + b - x) / 2}.
        takeaway: For "exactly one", the overlap has to be removed twice.
      - id: ticket-multiples
        title: A winning ticket number
        skill: 4
        variants:
          - {N: 100, a: 4, b: 6}
          - {N: 200, a: 6, b: 10}
          - {N: 50, a: 4, b: 10}
        let:
          c: floor(N / a) + floor(N / b) - floor(N / lcm(a, b))
        prompt: |
          A ticket is drawn at random from those numbered 1 to @{N}. It wins if its number is a multiple of @{a} or of @{b}. What is the probability of winning?
        number:
          answer: c / N
          slips:
            - value: (floor(N / a) + floor(N / b) - floor(N / (a * b))) / N
              why: The common multiples start at @{lcm(a, b)}, not @{a * b}.
        verify: near(answer * N, countOf(f(x) = mod(x, a) == 0 or mod(x, b) == 0, 1, N))
        steps:
          - title: Count each kind of winner
            text: |
              There are @{floor(N / a)} multiples of @{a} and @{floor(N / b)} of @{b}.
          - title: Find those counted twice
            text: |
              They are the @{floor(N / lcm(a, b))} multiples of @{lcm(a, b)}.
          - title: Correct the count and divide
            text: |
              Each winner is now counted once.
              $$\frac{@{floor(N / a)} + @{floor(N / b)} - @{floor(N / lcm(a, b))}}{@{N}} = @{c / N}$$
        takeaway: Work out an overlap from its meaning, rather than by multiplying.
  - id: regions
    title: Thinking in Regions
    cards:
      - title: From the center outward
        text: |
          Three events cut the sample space into eight regions. The figure shows how many of the events happen in each. Start a Venn diagram at the center, where all three happen.

          Subtract the center from each pair's intersection to get the "exactly two" regions. Then subtract the three filled regions from each event to get its "only" region. Whatever remains of 1 lies outside.
        figures:
          - alt: Three overlapping circles. Each region is marked with the number of events that happen there, from 3 at the center to 0 outside.
            diagram: |
              rect -4,-3 4,3.6 gray
              circle 1.2<90 2 blue
              circle 1.2<210 2 orange
              circle 1.2<330 2 green
              text 0,0 "3"
              text 1.45<30 "2"
              text 1.45<150 "2"
              text 1.45<270 "2"
              text 2.2<90 "1"
              text 2.2<210 "1"
              text 2.2<330 "1"
              text 3.2,2.8 "0"
              height 170
      - title: Probability as area
        text: |
          If a point is picked uniformly from a region, the probability of landing in some part is that part's share of the area.

          Two independent uniform numbers make a uniform point in a rectangle. For two numbers from 0 to 1, the event $y < x$ is this triangle, with probability $1/2$.
        figures:
          - alt: In the unit square, the triangle below the diagonal is shaded.
            plot: |
              x 0..1 "x" step=0.5
              y 0..1 "y" step=0.5
              axes equal
              polygon 0,0 1,0 1,1 "y < x" fill
    problems:
      - id: fill-the-regions
        title: Regions of a Venn diagram
        skill: 5
        prompt: |
          You know that $P(A) = 0.5$, $P(A \cap B) = 0.2$ and $P(A \cap C) = 0.15$. All three events happen with probability 0.05. Match each event to its probability.
        match:
          - left: $A$ and $B$, but not $C$
            right: '0.15'
            why: It is 0.2 without the center.
          - left: $A$ and $C$, but not $B$
            right: '0.10'
            why: It is 0.15 without the center.
          - left: $A$ alone
            right: '0.20'
            why: It is what the other three regions leave of 0.5.
          - left: $A$ and at least one other
            right: '0.30'
            why: It joins the center to the two regions beside it.
        steps:
          - title: Peel the center off each pair
            text: |
              That leaves $0.2 - 0.05 = 0.15$ and $0.15 - 0.05 = 0.10$.
          - title: Total the shared part of the first event
            text: |
              Its three disjoint pieces add up to $0.15 + 0.10 + 0.05 = 0.30$.
          - title: Find the unshared part
            text: |
              The rest of $A$ is $0.5 - 0.30 = 0.20$.
        takeaway: An intersection of two events includes the region where all three happen.
      - id: all-three-from-counts
        title: Customers who use everything
        skill: 5
        kind: chain
        variants:
          - {p: [0.5, 0.4, 0.3], none: 0.2, two: 0.26}
          - {p: [0.6, 0.5, 0.4], none: 0.1, two: 0.36}
          - {p: [0.45, 0.35, 0.25], none: 0.25, two: 0.22}
        let:
          x: sum(p) - 1 + none
        prompt: |
          A customer uses each of three services with probabilities @{p[1]}, @{p[2]} and @{p[3]}. The probability of using none is @{none}, and of using exactly two is @{two}. What is the probability of using all three?
        number:
          answer: round((x - two) / 2, 6)
          slips:
            - value: x - two
              why: The center is counted two extra times, not one.
        verify: near((1 - none - two - answer) + 2 * two + 3 * answer, sum(p))
        steps:
          - title: Compare the sum of the three with their union
            text: |
              The sum is @{sum(p)} and the union is @{1 - none}, an excess of @{x}.
          - title: Trace the excess to regions of the diagram
            text: |
              The "exactly two" regions are counted once too often, and the center $t$ twice too often.
              $$@{two} + 2t = @{x}$$
          - title: Solve for the center
            text: |
              It has probability @{(x - two) / 2}.
        takeaway: Adding events counts each region once for every event that contains it.
      - id: far-from-corners
        title: Out of range
        skill: 6
        variants:
          - {w: 10, h: 6, r: 3}
          - {w: 12, h: 8, r: 3}
          - {w: 10, h: 8, r: 4}
        prompt: |
          A @{w} m by @{h} m lawn has a sprinkler at each corner, and each reaches @{r} m. A seed lands at a uniformly random point of the lawn. What is the probability that no sprinkler reaches it?
        figures:
          - alt: A rectangle has a quarter circle of radius @{r} meters at each corner.
            plot: |
              x 0..@{w} "m" step=2
              y 0..@{h} "m" step=2
              axes equal nogrid
              polygon 0,0 @{w},0 @{w},@{h} 0,@{h} gray
              param @{r}cos(t), @{r}sin(t) blue fill
              param @{w}+@{r}cos(t), @{r}sin(t) blue fill
              param @{r}cos(t), @{h}+@{r}sin(t) blue fill
              param @{w}+@{r}cos(t), @{h}+@{r}sin(t) blue fill
        number:
          answer: 1 - pi * r^2 / (w * h)
          decimals: 3
          slips:
            - value: pi * r^2 / (w * h)
              why: That is the chance that it does get watered.
        verify: near(answer, (integrate(f(x) = h / 2 - sqrt(r^2 - x^2), 0, r) + (w / 2 - r) * h / 2) * 4 / (w * h), 0.0001)
        steps:
          - title: Find the watered area
            text: |
              The four quarter circles do not overlap, so they make one circle: $\pi \times @{r}^2 \approx @{fix(pi * r^2, 2)}$.
          - title: Find the dry area
            text: |
              The lawn has @{w * h} m², which leaves about @{fix(w * h - pi * r^2, 2)} m².
          - title: Take its share of the lawn
            text: |
              Dividing by @{w * h} gives about @{fix(1 - pi * r^2 / (w * h), 3)}.
        takeaway: When a region has an awkward shape, measure its complement.
      - id: two-waits
        title: Two waits in a row
        skill: 6
        variants:
          - {T: 10, s: 14}
          - {T: 20, s: 32}
          - {T: 5, s: 6}
        let:
          L: 2 * T - s
        prompt: |
          You wait for one bus, and later for another. Each wait is uniform from 0 to @{T} minutes, independently of the other. What is the probability that you wait more than @{s} minutes in total?
        number:
          answer: L^2 / (2 * T^2)
          slips:
            - value: L / (2 * T)
              why: The total is not uniform, since middle values can arise in more ways.
        verify: near(answer, integrate(f(x) = (T - (s - x)) / T^2, s - T, T))
        steps:
          - title: Draw the pair of waits as a point
            text: |
              It is uniform in a square, and the line $x + y = @{s}$ cuts off one corner.
            figures:
              - alt: The top right corner of a square is shaded.
                plot: |
                  x 0..@{T} "First wait"
                  y 0..@{T} "Second wait"
                  axes equal
                  polygon @{s - T},@{T} @{T},@{T} @{T},@{s - T} fill
          - title: Measure that corner
            text: |
              Each leg runs from @{s - T} to @{T}, so its area is $@{L}^2/2 = @{L^2 / 2}$.
          - title: Divide by the square
            text: |
              The probability is $@{L^2 / 2}/@{T^2} = @{L^2 / (2 * T^2)}$.
        takeaway: A condition on two uniform numbers is a region of a rectangle.
      - id: will-they-meet
        title: Two friends at a café
        skill: 6
        kind: chain
        variants:
          - {a: 10, b: 20}
          - {a: 15, b: 30}
          - {a: 5, b: 15}
        let:
          miss: ((60 - a)^2 + (60 - b)^2) / 2
        prompt: |
          Two friends arrive independently, at uniformly random times within the same 60 minutes. Friend X stays for @{a} minutes, and friend Y stays for @{b}. What is the probability that they meet?
        figures:
          - alt: A square shows both arrival times from 0 to 60, with a dashed diagonal where they are equal.
            plot: |
              x 0..60 "X arrives (min)" step=10
              y 0..60 "Y arrives (min)" step=10
              axes equal
              line 0,0 60,60 dashed
              text 36,39 "Same time" left blue
        number:
          answer: 1 - miss / 3600
          decimals: 3
          slips:
            - value: (a + b) / 60
              why: Near the ends of the hour, part of that window is not available.
        verify: near(answer, (integrate(f(d) = 60 - d, 0, a) + integrate(g(d) = 60 - d, 0, b)) / 3600)
        steps:
          - title: Describe the two ways to miss
            text: |
              Y may come more than @{a} minutes after X, or X more than @{b} minutes after Y. Each is a corner triangle of the square.
            figures:
              - alt: A band along the square's diagonal is shaded. It leaves a triangle with legs of @{60 - a} above it, and one with legs of @{60 - b} below it.
                plot: |
                  x 0..60 "X arrives (min)" step=10
                  y 0..60 "Y arrives (min)" step=10
                  axes equal
                  polygon 0,0 @{b},0 60,@{60 - b} 60,60 @{60 - a},60 0,@{a} "Meet" fill
          - title: Add the triangles
            text: |
              Their legs are @{60 - a} and @{60 - b}.
              $$\frac{@{60 - a}^2 + @{60 - b}^2}{2} = @{miss}$$
          - title: Keep the band between them
            text: |
              Its share is $1 - @{miss}/3600 \approx @{fix(1 - miss / 3600, 3)}$.
        takeaway: Two times are close when their point lies in a band along the diagonal.
