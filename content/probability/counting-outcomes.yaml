skills:
  - Count outcomes built in stages
  - Use equally likely outcomes
  - Find the probability of an ordering
  - Find the probability of a hand of cards
  - Count ways to form groups
  - Solve birthday problems
lessons:
  - id: equally-likely
    title: Equally Likely Outcomes
    cards:
      - title: Multiply the stages
        text: |
          If an outcome is built in stages, and each stage has a fixed number of options, then the number of outcomes is the product of those numbers.

          A coin and a die give $2 \times 6 = 12$ outcomes. When one stage has a restriction, count that stage first, while you still know what is available.
      - title: Favorable over possible
        text: |
          When all outcomes are **equally likely**, the probability of an event is the number of outcomes in it, divided by the total number.

          Choose the outcomes with care. Two coins can show 0, 1 or 2 heads, but those are not equally likely. The ordered results HH, HT, TH and TT are, so one head has probability $1/2$.
    problems:
      - id: relay-lineup
        title: A lineup with a restriction
        skill: 1
        variants:
          - {n: 8, k: 3}
          - {n: 7, k: 2}
          - {n: 10, k: 4}
        prompt: |
          A coach assigns 4 of @{n} swimmers to the four different legs of a relay. Only @{k} of the swimmers can take the last leg. How many lineups are possible?
        number:
          answer: k * permutations(n - 1, 3)
          slips:
            - value: k * permutations(n, 3)
              why: That lets the last swimmer take an earlier leg too.
            - value: k * combinations(n - 1, 3)
              why: The other three legs are different, so their order matters.
        verify: near(answer, permutations(n, 4) * k / n)
        steps:
          - title: Fill the restricted place first
            text: |
              The last leg has @{k} options.
          - title: Fill the other places
            text: |
              Any of the other swimmers will do, so there are @{n - 1}, then @{n - 2}, then @{n - 3} options.
          - title: Multiply the stages
            text: |
              That gives $@{k} \times @{n - 1} \times @{n - 2} \times @{n - 3} = @{k * permutations(n - 1, 3)}$.
        takeaway: The stages of a count need not follow the order in time.
      - id: two-dice-events
        title: Four events with two dice
        skill: 2
        prompt: |
          Two fair six-sided dice are rolled. Order these events from least to most likely.
        order:
          - text: The total is 11
            why: It has 2 outcomes.
          - text: The total is 5
            why: It has 4 outcomes.
          - text: The dice match
            why: It has 6 outcomes.
          - text: The dice differ by exactly 1
            why: It has 10 outcomes.
          - text: At least one die shows 6
            why: It has 11 outcomes.
        steps:
          - title: Choose outcomes that are equally likely
            text: |
              Tell the dice apart, which gives 36 ordered pairs.
          - title: Count the events that are easy to list
            text: |
              A total of 11 has 2 pairs, a total of 5 has 4, and there are 6 matches. Five neighboring values, each in two orders, give 10.
          - title: Count the last event without repeats
            text: |
              Each die shows 6 in six pairs, but they share one: $6 + 6 - 1 = 11$.
        takeaway: Treat identical dice as different, so that the outcomes stay equally likely.
      - id: highest-roll
        title: The highest of several dice
        skill: 2
        kind: chain
        variants:
          - {n: 3, k: 4}
          - {n: 3, k: 5}
          - {n: 4, k: 6}
        let:
          c: k^n - (k - 1)^n
        prompt: |
          You roll @{n} fair six-sided dice. What is the probability that the highest value is exactly @{k}?
        number:
          answer: c / 6^n
          decimals: 3
          slips:
            - value: n * (k - 1)^(n - 1) / 6^n
              why: More than one die may show the highest value.
        verify: near(answer, sumOf(f(j) = combinations(n, j) * (k - 1)^(n - j), 1, n) / 6^n)
        steps:
          - title: Count an easier event
            text: |
              Every die is at most @{k} in $@{k}^@{n} = @{k^n}$ outcomes.
          - title: Remove the outcomes that fall short
            text: |
              In @{(k - 1)^n} of those, every die is at most @{k - 1}. That leaves @{c}.
          - title: Divide by all the outcomes
            text: |
              The probability is $@{c}/@{6^n} \approx @{fix(c / 6^n, 3)}$.
        takeaway: For a maximum, "exactly" is the difference between two "at most" events.
      - id: random-palindrome
        title: A code that reads both ways
        skill: 1
        kind: chain
        variants:
          - {a: 4, n: 5}
          - {a: 3, n: 7}
          - {a: 5, n: 5}
        let:
          h: (n + 1) / 2
        prompt: |
          A code has @{n} symbols, each picked independently and uniformly from @{a} options. What is the probability that it reads the same backward?
        choice:
          show: '$@{frac(it)}$'
          right: {value: a^h / a^n}
          wrong:
            - value: a^(h - 1) / a^n
              why: The middle symbol is free too.
            - value: a / a^n
              why: That requires all the symbols to be equal.
            - value: 1 / a
              why: That matches only the two ends.
        verify: near(answer, iterate(f(x) = x / a, 1, floor(n / 2)))
        steps:
          - title: Count all the codes
            text: |
              There are $@{a}^@{n} = @{a^n}$, all equally likely.
          - title: Find the free choices in a palindrome
            text: |
              The first @{h} symbols can be anything, and they fix the rest. That gives @{a^h} codes.
          - title: Form the ratio
            text: |
              The probability is $@{a^h}/@{a^n} = @{frac(a^h, a^n)}$.
        takeaway: A forced stage contributes a factor of 1.
      - id: friends-side-by-side
        title: Friends in a line
        skill: 3
        variants:
          - {n: 6, k: 3}
          - {n: 8, k: 3}
          - {n: 7, k: 4}
        let:
          c: factorial(n - k + 1) * factorial(k)
        prompt: |
          A group of @{n} people line up in random order. What is the probability that @{k} particular friends stand together, with nobody between them?
        number:
          answer: c / factorial(n)
          decimals: 3
          slips:
            - value: factorial(n - k + 1) / factorial(n)
              why: The friends can stand in any order within their block.
        verify: near(answer, (n - k + 1) / combinations(n, k))
        steps:
          - title: Glue the friends into one block
            text: |
              With the other @{n - k} people, there are @{n - k + 1} objects, and so @{factorial(n - k + 1)} orders.
          - title: Arrange the inside of the block
            text: |
              That multiplies the count by $@{k}!$, giving @{c}.
          - title: Compare with all the lineups
            text: |
              The probability is $@{c}/@{factorial(n)} \approx @{fix(c / factorial(n), 3)}$.
        takeaway: Treat neighbors as a single object, and then order them among themselves.
  - id: orders-and-hands
    title: Orders and Hands
    cards:
      - title: Shuffles are symmetric
        text: |
          A shuffle of $n$ different items has $n!$ equally likely orders. Often you can ignore most of the items, because those that you care about are also in a random order among themselves.

          The chance that the ace of spades lies above the ace of hearts is $1/2$, whatever the other 50 cards do.
      - title: A hand has no order
        text: |
          There are $\binom{n}{k}$ ways to choose $k$ of $n$ cards. To count the hands of some pattern, describe them by a sequence of choices that produces each hand exactly once.

          A standard deck has 13 ranks in each of 4 suits. For a two-card pair, choose the rank and then two suits, in $13 \times 6 = 78$ ways.
    problems:
      - id: playlist-events
        title: Songs in a shuffle
        skill: 3
        prompt: |
          Ten songs, including A, B and C, are played once each in random order. Match each event to its probability.
        match:
          - left: A is played last
            right: $1/10$
            why: A is equally likely to be in any position.
          - left: A comes before both B and C
            right: $1/3$
            why: Each of the three is equally likely to be the earliest.
          - left: A comes before B, and B before C
            right: $1/6$
            why: It is one of six relative orders.
          - left: A is first and B is second
            right: $1/90$
            why: The first two places can be filled in 90 ways.
        steps:
          - title: Separate fixed positions from relative order
            text: |
              Events about fixed positions depend on all ten songs. Events about "before" depend only on the songs named.
          - title: Count the ways to fill the fixed positions
            text: |
              One position has 10 equally likely fillings, and two have $10 \times 9 = 90$.
          - title: Count the relative orders
            text: |
              A, B and C have 6. One is ABC, and two start with A.
        takeaway: For a question about relative order, ignore the items that it does not mention.
      - id: last-faulty-found
        title: Finding the last faulty part
        skill: 3
        kind: chain
        variants:
          - {n: 10, t: 6}
          - {n: 8, t: 7}
          - {n: 12, t: 9}
        prompt: |
          Exactly 3 of @{n} fuses are faulty. All are tested, one by one, in random order. What is the probability that the last faulty one turns up on test number @{t}?
        number:
          answer: combinations(t - 1, 2) / combinations(n, 3)
          decimals: 3
          slips:
            - value: combinations(t, 3) / combinations(n, 3)
              why: That includes orders in which it turns up earlier.
        verify: near(answer, (permutations(t, 3) - permutations(t - 1, 3)) / permutations(n, 3))
        steps:
          - title: Track only where the faulty fuses land
            text: |
              All $\binom{@{n}}{3} = @{combinations(n, 3)}$ sets of positions are equally likely.
          - title: Describe the sets that fit
            text: |
              One position is @{t}, and the other two are earlier. There are $\binom{@{t - 1}}{2} = @{combinations(t - 1, 2)}$ such sets.
          - title: Divide
            text: |
              The probability is $@{combinations(t - 1, 2)}/@{combinations(n, 3)} \approx @{fix(combinations(t - 1, 2) / combinations(n, 3), 3)}$.
        takeaway: In a random order, the special items occupy a random set of positions.
      - id: hearts-in-a-hand
        title: One suit in a hand
        skill: 4
        variants:
          - {n: 4, k: 2}
          - {n: 3, k: 1}
          - {n: 5, k: 3}
        let:
          c: combinations(13, k) * combinations(39, n - k)
        prompt: |
          You are dealt @{n} cards from a shuffled deck of 52, of which 13 are hearts. What is the probability of exactly @{plural(k, "heart")}?
        number:
          answer: c / combinations(52, n)
          decimals: 3
          slips:
            - value: binomialPmf(k, n, 0.25)
              why: That assumes that each card is put back before the next is dealt.
        verify: near(answer, combinations(n, k) * combinations(52 - n, 13 - k) / combinations(52, 13))
        steps:
          - title: Count all the hands
            text: |
              There are $\binom{52}{@{n}} = @{commas(combinations(52, n))}$.
          - title: Build a hand that fits
            text: |
              Choose the hearts, and take the rest from the 39 other cards.
              $$\binom{13}{@{k}}\binom{39}{@{n - k}} = @{commas(c)}$$
          - title: Take the share that fits
            text: |
              Dividing the two counts gives about @{fix(c / combinations(52, n), 3)}.
        takeaway: For "exactly", the remaining cards must be chosen from outside the special group.
      - id: count-two-pair
        title: Counting two-pair hands
        skill: 4
        prompt: |
          A five-card hand is "two pair" if it has two cards of one rank, two of another and one of a third. A deck has 13 ranks in 4 suits.

          What goes over $\binom{52}{5}$ to give its probability?
        choice:
          right: $\binom{13}{2} \cdot 6^2 \cdot 44$
          wrong:
            - text: $13 \cdot 12 \cdot 6^2 \cdot 44$
              why: That counts kings with fives and fives with kings as different hands.
            - text: $\binom{13}{2} \cdot 6^2 \cdot 48$
              why: That lets the last card match one of the pairs.
            - text: $\binom{13}{3} \cdot 6^2 \cdot 4$
              why: That never chooses which of the three ranks is the single card.
        steps:
          - title: Choose the ranks of the pairs
            text: |
              They play the same role, so choose them together, in $\binom{13}{2}$ ways.
          - title: Choose their suits
            text: |
              Each pair takes 2 of 4 suits, in 6 ways.
          - title: Choose the last card
            text: |
              It must avoid all 8 cards of those ranks, which leaves 44.
        takeaway: Choose interchangeable parts together, and parts with different roles separately.
      - id: every-suit-present
        title: A hand with every suit
        skill: 4
        kind: chain
        variants:
          - {r: 6}
          - {r: 8}
          - {r: 13}
        let:
          c: 4 * combinations(r, 2) * r^3
          T: combinations(4 * r, 5)
        prompt: |
          A deck has 4 suits of @{r} cards each. What is the probability that a random five-card hand includes every suit?
        number:
          answer: c / T
          decimals: 3
          slips:
            - value: 2 * c / T
              why: Taking one of each suit and then any fifth card counts every hand twice.
            - value: c / (4 * T)
              why: Any of the four suits can be the doubled one.
        verify: near(answer, sumOf(f(j) = (-1)^j * combinations(4, j) * combinations((4 - j) * r, 5), 0, 3) / combinations(4 * r, 5))
        steps:
          - title: Find the shape of such a hand
            text: |
              One suit must have two cards, and each of the others has one.
          - title: Count hands of that shape
            text: |
              Pick the doubled suit, its two cards, and the three singles.
              $$4 \times @{combinations(r, 2)} \times @{r}^3 = @{commas(c)}$$
          - title: Divide by the number of hands
            text: |
              There are @{commas(T)} in all, so the probability is about @{fix(c / T, 3)}.
        takeaway: Replace "at least one of each" with the exact pattern that it forces.
  - id: groups-and-matches
    title: Groups and Matches
    cards:
      - title: Multinomial coefficients
        text: |
          To split $n$ people into named groups of set sizes, line them up and cut the line. The order inside each group is irrelevant, so divide by it.
          $$\frac{n!}{n_1!\,n_2!\cdots n_k!}$$
          If groups of equal size have no names, divide again by the number of ways to reorder those groups.
      - title: Avoiding a match
        text: |
          Suppose that people each get one of $d$ values, independently and uniformly. For no match, the second must avoid one value, the third must avoid two, and so on.

          Three people and five values give $1 \times 0.8 \times 0.6 = 0.48$. Matches come sooner than most people expect, since every **pair** is a chance for one.
    problems:
      - id: assign-to-projects
        title: Staff for three projects
        skill: 5
        variants:
          - {a: 2, b: 3, c: 4}
          - {a: 1, b: 2, c: 5}
          - {a: 2, b: 3, c: 5}
        let:
          n: a + b + c
        prompt: |
          In how many ways can @{n} people be assigned so that @{a} will work on design, @{b} on testing and @{c} on coding?
        number:
          answer: combinations(n, a) * combinations(b + c, b)
          slips:
            - value: combinations(n, a) + combinations(b + c, b) + 1
              why: The choices are made one after another, so they multiply.
        verify: answer * factorial(a) * factorial(b) * factorial(c) == factorial(a + b + c)
        steps:
          - title: Staff one project from the whole group
            text: |
              Design can be filled in $\binom{@{n}}{@{a}} = @{combinations(n, a)}$ ways.
          - title: Staff the next from those who remain
            text: |
              Testing can be filled in $\binom{@{b + c}}{@{b}} = @{combinations(b + c, b)}$ ways, and everyone else codes.
          - title: Combine the choices
            text: |
              There are $@{combinations(n, a)} \times @{combinations(b + c, b)} = @{combinations(n, a) * combinations(b + c, b)}$ assignments.
        takeaway: A multinomial coefficient is a product of combinations from a shrinking pool.
      - id: unnamed-teams
        title: Teams without names
        skill: 5
        variants:
          - {g: 3, s: 3}
          - {g: 4, s: 2}
          - {g: 3, s: 2}
        let:
          M: factorial(g * s) / factorial(s)^g
        prompt: |
          In how many ways can @{g * s} students split into @{g} study groups of @{s}? All that matters is who is with whom.
        number:
          answer: M / factorial(g)
          slips:
            - value: M
              why: That treats the groups as if they had different names.
        verify: answer == iterate(f(x, k) = x * combinations(k * s - 1, s - 1), 1, g)
        steps:
          - title: Number the groups for now
            text: |
              Then the count is a multinomial coefficient.
              $$\frac{@{g * s}!}{(@{s}!)^@{g}} = @{M}$$
          - title: See how often each real split appears
            text: |
              Its groups can be numbered in $@{g}! = @{factorial(g)}$ ways.
          - title: Remove the numbering
            text: |
              That leaves $@{M}/@{factorial(g)} = @{M / factorial(g)}$.
        takeaway: Unnamed groups of equal size need one more division.
      - id: one-expert-each
        title: An expert on every team
        skill: 5
        kind: chain
        variants:
          - {s: 2}
          - {s: 3}
          - {s: 4}
        let:
          T: factorial(3 * s) / factorial(s)^3
          c: factorial(3 * s - 3) / factorial(s - 1)^3
        prompt: |
          A class of @{3 * s}, including 3 experts, is split at random into red, green and blue teams of @{s}. What is the probability that each team gets an expert?
        number:
          answer: 6 * c / T
          decimals: 3
          slips:
            - value: c / T
              why: The experts can be matched to the teams in 6 ways.
            - value: 2 / 9
              why: A team that already has an expert has fewer places left.
        verify: near(answer, 2 * s / (3 * s - 1) * s / (3 * s - 2))
        steps:
          - title: Count all the splits
            text: |
              The teams are named, so there are $@{3 * s}!/(@{s}!)^3 = @{T}$.
          - title: Count those with the experts apart
            text: |
              Place the experts in 6 ways. The other @{3 * s - 3} fill the remaining places in @{c} ways.
          - title: Compare the counts
            text: |
              The probability is $6 \times @{c}/@{T} \approx @{fix(6 * c / T, 3)}$.
        takeaway: Place the special people first, and then divide up the rest.
      - id: different-floors
        title: Passengers in an elevator
        skill: 6
        variants:
          - {d: 8}
          - {d: 10}
          - {d: 6}
        prompt: |
          Four passengers each pick one of @{d} floors, independently and with equal chances. What is the probability that no two pick the same floor?
        number:
          answer: permutations(d, 4) / d^4
          decimals: 3
          slips:
            - value: ((d - 1) / d)^3
              why: That keeps the others away from the first passenger, but not from one another.
        run:
          python: |
            from itertools import product
            print(sum(len(set(p)) == 4 for p in product(range(@{d}), repeat=4)) / @{d} ** 4)
        steps:
          - title: Count every way to pick
            text: |
              There are $@{d}^4 = @{d^4}$.
          - title: Count the ways with no repeat
            text: |
              Each passenger has one option fewer than the last.
              $$@{d} \times @{d - 1} \times @{d - 2} \times @{d - 3} = @{permutations(d, 4)}$$
          - title: Find their share
            text: |
              It is $@{permutations(d, 4)}/@{d^4} \approx @{fix(permutations(d, 4) / d^4, 3)}$.
        takeaway: To avoid every match, each newcomer must miss all the earlier values.
      - id: first-likely-collision
        title: When a collision becomes likely
        skill: 6
        kind: chain
        variants:
          - {d: 12, n: 5}
          - {d: 20, n: 6}
          - {d: 30, n: 7}
        let:
          p: permutations(d, n - 1) / d^(n - 1)
        prompt: |
          Files are sent independently to one of @{d} servers, each equally likely. What is the fewest files that makes it more likely than not that some server gets two or more?
        number:
          answer: n
          slips:
            - value: d + 1
              why: That makes a collision certain, but it becomes likely much sooner.
            - value: n - 1
              why: With that many, avoiding a collision is still the more likely result.
        verify: iterate(f(x, k) = x * (1 - k / d), 1, answer - 1) < 0.5 and iterate(g(x, k) = x * (1 - k / d), 1, answer - 2) > 0.5
        steps:
          - title: Track the opposite event
            text: |
              For no collision, multiply the factors $@{d - 1}/@{d}$, $@{d - 2}/@{d}$ and so on, one for each file after the first.
          - title: Keep multiplying while the result is above one half
            text: |
              With @{n - 1} files, it is still about @{fix(p, 3)}.
          - title: Find where it crosses
            text: |
              The next factor, $@{d - n + 1}/@{d}$, brings it to about @{fix(p * (d - n + 1) / d, 3)}. So @{n} files are needed.
        takeaway: Collisions become likely at around the square root of the number of possible values.
