skills:
  - Count strings with the sum and product rules
  - Use the pigeonhole principle
  - Choose between permutations and combinations
  - Arrange objects with repeats
  - Count solutions with stars and bars
  - Use inclusion-exclusion on three sets
lessons:
  - id: products-and-pigeons
    title: Products and Pigeonholes
    cards:
      - title: Multiply stages, add cases
        text: |
          When something is built in stages, **multiply** the number of choices at each stage. A letter followed by a digit can be formed in $26 \times 10 = 260$ ways.

          When the possibilities split into cases that do not overlap, **add** them. For "at least one", it is usually easier to count everything and subtract the case of none.
      - title: Some box must be crowded
        text: |
          If $n$ objects go into $k$ boxes, some box gets at least $\lceil n/k \rceil$ of them. This is the **pigeonhole principle**.

          To find how many objects guarantee a result, imagine the unluckiest run that avoids it, and add one. Seven people could all be born on different weekdays, but eight cannot.
    problems:
      - id: no-equal-neighbors
        title: Strings with no equal neighbors
        skill: 1
        variants:
          - {k: 5, n: 4}
          - {k: 6, n: 3}
          - {k: 4, n: 4}
        prompt: |
          How many strings of length @{n}, over an alphabet of @{k} letters, have no two **adjacent** letters the same?
        number:
          answer: k * (k - 1)^(n - 1)
          slips:
            - value: permutations(k, n)
              why: That forbids all repeats, but a letter may come back after a gap.
            - value: (k - 1)^n
              why: The first letter has no earlier neighbor to avoid.
        run:
          python: |
            from itertools import product
            print(sum(all(a != b for a, b in zip(s, s[1:])) for s in product(range(@{k}), repeat=@{n})))
        steps:
          - title: Build the string from left to right
            text: |
              The first letter is free, with @{k} choices.
          - title: Count the choices at each later place
            text: |
              Only the letter just before it is ruled out. Whichever that was, @{k - 1} choices remain.
          - title: Multiply the stages
            text: |
              The total is $@{k} \times @{k - 1}^@{n - 1} = @{k * (k - 1)^(n - 1)}$.
        takeaway: The product rule needs the number of choices to be fixed, even if the choices themselves vary.
      - id: at-least-one-digit
        title: Codes that need a digit
        skill: 1
        variants:
          - {L: 6, D: 4, n: 3}
          - {L: 5, D: 3, n: 4}
          - {L: 7, D: 2, n: 3}
        prompt: |
          A keypad has @{L} letters and @{D} digits. Repeats are allowed. How many codes of length @{n} contain at least one digit?
        number:
          answer: (L + D)^n - L^n
          slips:
            - value: n * D * (L + D)^(n - 1)
              why: Picking a place for "the" digit counts a code once for each digit that it has.
            - value: n * D * L^(n - 1)
              why: That counts codes with exactly one digit.
        verify: answer == sumOf(f(k) = combinations(n, k) * D^k * L^(n - k), 1, n)
        steps:
          - title: Count the codes with no restriction
            text: |
              Each place has @{L + D} choices, giving $@{L + D}^@{n} = @{(L + D)^n}$.
          - title: Count the ones that break the rule
            text: |
              They use letters only, so there are $@{L}^@{n} = @{L^n}$.
          - title: Take the bad from the total
            text: |
              That leaves $@{(L + D)^n} - @{L^n} = @{(L + D)^n - L^n}$.
        takeaway: Count "at least one" as everything minus "none".
      - id: even-distinct-digits
        title: Even numbers with different digits
        skill: 1
        kind: chain
        variants:
          - {m: 5}
          - {m: 7}
          - {m: 6}
        let:
          v: floor(m / 2)
        prompt: |
          How many **even** three-digit numbers have three different digits, each from 0 to @{m}? A number cannot start with 0.
        number:
          answer: m * (m - 1) + v * (m - 1)^2
          slips:
            - value: (v + 1) * m * (m - 1)
              why: That allows a leading zero.
            - value: (v + 1) * (m - 1)^2
              why: When the last digit is 0, the first digit has one more choice.
        run:
          python: print(sum(len(set(str(x))) == 3 and max(str(x)) <= "@{m}" for x in range(100, 1000, 2)))
        steps:
          - title: Split on whether the last digit is zero
            text: |
              Zero affects both restrictions. If it comes last, the other places can be filled in $@{m} \times @{m - 1} = @{m * (m - 1)}$ ways.
          - title: Count the other case, tightest places first
            text: |
              The last digit has @{v} choices. The first avoids it and zero, and the middle avoids the two used.
              $$@{v} \times @{m - 1} \times @{m - 1} = @{v * (m - 1)^2}$$
          - title: Add the cases
            text: |
              They do not overlap: $@{m * (m - 1)} + @{v * (m - 1)^2} = @{m * (m - 1) + v * (m - 1)^2}$.
        takeaway: When an early choice changes the number of later ones, split into cases.
      - id: guaranteed-color
        title: Drawing marbles in the dark
        skill: 2
        variants:
          - {r: 3, g: 9, b: 12, k: 6}
          - {r: 2, g: 10, b: 8, k: 5}
          - {r: 4, g: 11, b: 15, k: 8}
        prompt: |
          A bag holds @{r} red, @{g} green and @{b} blue marbles. What is the fewest that you must draw, without looking, to be certain of having @{k} of one color?
        number:
          answer: r + 2 * (k - 1) + 1
          slips:
            - value: 3 * (k - 1) + 1
              why: That allows for @{k - 1} red marbles, but there are only @{r}.
            - value: r + 2 * (k - 1)
              why: That is the largest draw that can still fail.
        run:
          python: print(1 + max(x + y + z for x in range(@{r} + 1) for y in range(@{g} + 1) for z in range(@{b} + 1) if max(x, y, z) < @{k}))
        steps:
          - title: Imagine the unluckiest draw
            text: |
              It stops at @{k - 1} green and @{k - 1} blue. It can include all @{r} reds, which never reach @{k}.
          - title: Count that draw
            text: |
              It has $@{r} + @{k - 1} + @{k - 1} = @{r + 2 * (k - 1)}$ marbles.
          - title: Take one more
            text: |
              The next must be green or blue, so @{r + 2 * k - 1} marbles are enough.
        takeaway: A guarantee needs one more than the longest possible run of failure.
      - id: forced-pair
        title: Forcing a pair with a given sum
        skill: 2
        kind: chain
        variants:
          - {n: 20, s: 25}
          - {n: 30, s: 41}
          - {n: 15, s: 21}
        let:
          pairs: (2 * n - s + 1) / 2
          lone: s - n - 1
        prompt: |
          What is the fewest different integers that must be picked from 1 to @{n} to guarantee that two of them add up to @{s}?
        number:
          answer: pairs + lone + 1
          slips:
            - value: pairs + 1
              why: The small numbers that have no partner can be picked too.
        verify: answer == 1 + countOf(f(x) = s - x >= x, 1, n)
        steps:
          - title: Put numbers that make the sum into the same box
            text: |
              The boxes run from $\{@{s - n}, @{n}\}$ to $\{@{(s - 1) / 2}, @{(s + 1) / 2}\}$, so there are @{pairs}.
          - title: Give each leftover number its own box
            text: |
              The numbers 1 to @{lone} have no partner, which makes @{pairs + lone} boxes in all.
          - title: Apply the pigeonhole principle
            text: |
              One pick from each box avoids the sum. With @{pairs + lone + 1} picks, two share a box.
        takeaway: Design the boxes so that any two objects in one box have the property you want.
      - id: shared-initials
        title: Identical answer sheets
        skill: 2
        kind: chain
        variants:
          - {N: 500, a: 4, n: 3}
          - {N: 1000, a: 3, n: 4}
          - {N: 650, a: 5, n: 3}
        let:
          K: a^n
          c: ceil(N / K)
        prompt: |
          Each of @{N} students answers all @{n} questions of a quiz, choosing one of @{a} options each time.

          What is the largest $m$ for which there must be $m$ students with identical answer sheets?
        number:
          answer: c
          slips:
            - value: c - 1
              why: That rounds down, and leaves some students with no sheet.
            - value: ceil(N / (a * n))
              why: The number of sheets is a power, not options times questions.
        verify: (answer - 1) * a^n < N and answer * a^n >= N
        steps:
          - title: Count the boxes
            text: |
              There are $@{a}^@{n} = @{K}$ possible sheets.
          - title: Try to keep every group small
            text: |
              Groups of at most @{c - 1} would hold only $@{c - 1} \times @{K} = @{(c - 1) * K}$ students. So some group has at least @{c}.
          - title: Check that no more is forced
            text: |
              Groups of @{c} have room for @{c * K} students, which is enough.
        takeaway: The fullest box holds at least the average, rounded up.
  - id: choose-and-arrange
    title: Choose and Arrange
    cards:
      - title: Does order matter?
        text: |
          Filling $k$ different roles from $n$ people gives a **permutation**, with $n(n - 1)\cdots(n - k + 1)$ outcomes.

          If the chosen people just form a group, each group has been counted $k!$ times. Dividing gives the number of **combinations**.
          $$\binom{n}{k} = \frac{n!}{k!\,(n - k)!}$$
          Five runners can take gold and silver in 20 ways, but they form only 10 pairs.
      - title: Identical objects
        text: |
          Swapping two identical letters does not make a new word. So count the arrangements as if all the letters were different, and then divide by the factorial of each repeat count.

          The word NOON has two of each letter, which gives
          $$\frac{4!}{2!\,2!} = 6$$
          different arrangements.
    problems:
      - id: four-ways-to-pick
        title: Four ways to pick three
        skill: 3
        prompt: |
          A club has 9 members. Match each task to the number of ways to do it.
        match:
          - left: Pick a team of three
            right: '84'
            why: Order is ignored, so divide 504 by the 6 orders of a team.
          - left: Fill three different jobs, no one taking two
            right: '504'
            why: The jobs have 9, then 8, then 7 candidates.
          - left: Award three different prizes, repeats allowed
            right: '729'
            why: Each prize has all 9 candidates.
          - left: Pick a leader and two equal assistants
            right: '252'
            why: Each of the 84 teams has 3 possible leaders.
        steps:
          - title: Start with the tasks whose roles all differ
            text: |
              With repeats there are $9^3 = 729$ ways, and without them $9 \times 8 \times 7 = 504$.
          - title: Divide when roles are interchangeable
            text: |
              Swapping the two assistants changes nothing, which gives $504/2 = 252$.
          - title: Divide further when all three are
            text: |
              A plain team can be listed in 6 orders, so there are $504/6 = 84$.
        takeaway: Count with order first, then divide by the orders that give the same outcome.
      - id: mixed-panel
        title: A panel from two groups
        skill: 3
        kind: chain
        variants:
          - {a: 5, b: 6}
          - {a: 6, b: 4}
          - {a: 7, b: 5}
        let:
          u: combinations(a, 3) * b
          v: combinations(a, 4)
        prompt: |
          A panel of 4 is chosen from @{a} engineers and @{b} lawyers. How many panels include at least 3 engineers?
        number:
          answer: u + v
          slips:
            - value: combinations(a, 3) * (a + b - 3)
              why: Choosing three engineers and then anyone counts each all-engineer panel four times.
            - value: u
              why: That leaves out the panels with four engineers.
        run:
          python: |
            from itertools import combinations
            print(sum(sum(x < @{a} for x in p) >= 3 for p in combinations(range(@{a + b}), 4)))
        steps:
          - title: Split by the exact number of engineers
            text: |
              It is 3 or 4, and no panel is in both cases.
          - title: Count each case
            text: |
              Three engineers leave one seat for a lawyer.
              $$\binom{@{a}}{3} \times @{b} = @{u}, \quad \binom{@{a}}{4} = @{v}$$
          - title: Add them
            text: |
              There are $@{u} + @{v} = @{u + v}$ panels.
        takeaway: Turn "at least" into exact cases, so that nothing is counted twice.
      - id: rearrange-a-word
        title: Rearranging a word
        skill: 4
        variants:
          - {word: PEPPER, n: 6, u: P, a: 3, v: E, b: 2}
          - {word: SUCCESS, n: 7, u: S, a: 3, v: C, b: 2}
          - {word: BALLOON, n: 7, u: L, a: 2, v: O, b: 2}
        let:
          d: factorial(a) * factorial(b)
        prompt: |
          How many different strings use exactly the letters of @{word}?
        number:
          answer: factorial(n) / d
          slips:
            - value: factorial(n)
              why: That treats copies of a letter as different.
            - value: factorial(n) / factorial(a + b)
              why: That treats @{u} and @{v} as the same letter.
        run:
          python: |
            from itertools import permutations
            print(len(set(permutations("@{word}"))))
        steps:
          - title: Pretend that the letters are all different
            text: |
              Then there would be $@{n}! = @{factorial(n)}$ orders.
          - title: Count how often each string was produced
            text: |
              The @{a} copies of @{u} and the @{b} copies of @{v} can be shuffled unseen in $@{a}! \times @{b}! = @{d}$ ways.
          - title: Divide out the repeats
            text: |
              That leaves $@{factorial(n)}/@{d} = @{factorial(n) / d}$ strings.
        takeaway: Divide by a separate factorial for each kind of repeated object.
      - id: paths-around-a-block
        title: Routes that avoid a corner
        skill: 4
        kind: chain
        variants:
          - {m: 5, n: 3, a: 2, b: 1}
          - {m: 4, n: 4, a: 2, b: 2}
          - {m: 6, n: 3, a: 1, b: 2}
        let:
          whole: combinations(m + n, n)
          u: combinations(a + b, b)
          v: combinations(m + n - a - b, n - b)
        prompt: |
          A robot goes from $(0, 0)$ to $(@{m}, @{n})$ in unit steps, each to the right or upward. How many routes avoid the point $(@{a}, @{b})$?
        number:
          answer: whole - u * v
          slips:
            - value: whole - u - v
              why: Any first leg can be joined to any second leg, so their counts multiply.
            - value: u * v
              why: Those are the routes that pass through the point.
        run:
          python: |
            def w(x, y):
                if x < 0 or y < 0 or (x, y) == (@{a}, @{b}): return 0
                return 1 if x == y == 0 else w(x - 1, y) + w(x, y - 1)
            print(w(@{m}, @{n}))
        steps:
          - title: Write a route as a word
            text: |
              It is an arrangement of @{m} Rs and @{n} Us.
              $$\frac{@{m + n}!}{@{m}!\,@{n}!} = @{whole}$$
          - title: Count the routes through the forbidden point
            text: |
              In the same way, @{u} routes reach it and @{v} go on from it, giving $@{u} \times @{v} = @{u * v}$.
          - title: Remove them
            text: |
              That leaves $@{whole} - @{u * v} = @{whole - u * v}$.
        takeaway: A grid route is an arrangement of two repeated letters.
      - id: ones-kept-apart
        title: Bits kept apart
        skill: 4
        kind: chain
        variants:
          - {z: 6, k: 3}
          - {z: 7, k: 4}
          - {z: 8, k: 3}
        prompt: |
          How many strings of @{z} zeros and @{k} ones have no two ones next to each other?
        number:
          answer: combinations(z + 1, k)
          slips:
            - value: combinations(z - 1, k)
              why: A one may also go at either end.
            - value: permutations(z + 1, k)
              why: The ones are identical, so the order of the chosen gaps does not matter.
        run:
          python: print(sum(bin(x).count("1") == @{k} and "11" not in bin(x) for x in range(2 ** @{z + k})))
        steps:
          - title: Lay out the separators first
            text: |
              The @{z} zeros are identical, so there is one way to line them up.
          - title: Count the places where a one may go
            text: |
              There are @{z - 1} gaps between zeros and 2 ends. Each can take at most a single one.
          - title: Choose which places are used
            text: |
              Each choice gives a different string.
              $$\binom{@{z + 1}}{@{k}} = @{combinations(z + 1, k)}$$
        takeaway: To keep objects apart, arrange the others and then choose gaps.
  - id: sharing-and-overlaps
    title: Sharing and Overlaps
    cards:
      - title: Stars and bars
        text: |
          To share $n$ identical items among $k$ people, draw the items as stars and separate the shares with $k - 1$ bars. Each arrangement is one way of sharing, and a share may be empty.
          $$\binom{n + k - 1}{k - 1}$$
          If someone must get a minimum, hand that out first and share the rest.
      - title: Add, subtract, add back
        text: |
          To count a union of three sets by **inclusion-exclusion**, add the three sizes, subtract the three overlaps of pairs, and add back the overlap of all three.

          An element in all the sets is added three times and subtracted three times. The last term makes sure that it is counted once, like every other element.
    problems:
      - id: box-of-bagels
        title: Filling a box of bagels
        skill: 5
        variants:
          - {n: 8, k: 3}
          - {n: 6, k: 4}
          - {n: 10, k: 4}
        prompt: |
          A shop has plenty of each of @{k} kinds of bagel. In how many ways can you buy @{n}, if only the number of each kind matters?
        choice:
          show: '@{it}'
          right: {value: 'combinations(n + k - 1, k - 1)'}
          wrong:
            - value: k^n
              why: That treats the order in which the bagels are picked as mattering.
            - value: combinations(n - 1, k - 1)
              why: That insists on at least one of each kind.
            - value: combinations(n + k, k)
              why: Separating @{k} kinds takes only @{k - 1} bars.
        run:
          python: |
            from itertools import combinations_with_replacement as c
            print(len(list(c(range(@{k}), @{n}))))
        steps:
          - title: Draw a purchase as a row of symbols
            text: |
              Use @{n} stars for the bagels, and @{k - 1} bars to show where one kind ends and the next begins.
          - title: Check that rows and purchases match up
            text: |
              Every row of these @{n + k - 1} symbols gives one purchase. Two bars together mean that a kind is skipped.
          - title: Choose the places for the bars
            text: |
              The stars fill the rest.
              $$\binom{@{n + k - 1}}{@{k - 1}} = @{combinations(n + k - 1, k - 1)}$$
        takeaway: Choosing with repeats and without order is a stars and bars count.
      - id: solutions-with-minimums
        title: Solutions with lower limits
        skill: 5
        variants:
          - {n: 15, a: 2, b: 3}
          - {n: 20, a: 4, b: 1}
          - {n: 14, a: 3, b: 4}
        let:
          r: n - a - b - 1
        prompt: |
          How many integer solutions does $x + y + z = @{n}$ have with $x \ge @{a}$, $y > @{b}$ and $z \ge 0$?
        number:
          answer: combinations(r + 2, 2)
          slips:
            - value: combinations(r + 3, 2)
              why: The condition on $y$ is strict, so it needs at least @{b + 1}.
            - value: combinations(n + 2, 2)
              why: That ignores the lower limits.
        run:
          python: print(sum(x + y <= @{n} for x in range(@{a}, 30) for y in range(@{b} + 1, 30)))
        steps:
          - title: Pay the minimums in advance
            text: |
              Give @{a} units to $x$ and @{b + 1} to $y$.
          - title: Restate what is left
            text: |
              The other $@{n} - @{a + b + 1} = @{r}$ units can be shared freely among the three variables.
          - title: Use stars and bars
            text: |
              Arrange @{r} stars and 2 bars.
              $$\binom{@{r + 2}}{2} = @{combinations(r + 2, 2)}$$
        takeaway: Lower limits just reduce the number of stars.
      - id: three-languages
        title: A survey of programmers
        skill: 6
        variants:
          - {N: 60, a: 30, b: 25, c: 20, p: 10, q: 8, r: 7, t: 3}
          - {N: 100, a: 48, b: 40, c: 35, p: 18, q: 15, r: 12, t: 5}
          - {N: 80, a: 36, b: 32, c: 28, p: 14, q: 11, r: 9, t: 6}
        let:
          U: a + b + c - p - q - r + t
        prompt: |
          Of @{N} programmers, @{a} know C, @{b} know Java and @{c} know Rust. Also, @{p} know C and Java, @{q} know C and Rust, and @{r} know Java and Rust. Every count includes the @{t} who know all three.

          How many know none of them?
        number:
          answer: N - U
          slips:
            - value: N - U + t
              why: Those who know all three were subtracted as often as they were added, and must be put back.
            - value: U
              why: That is how many know at least one.
        verify: answer + (a - p - q + t) + (b - p - r + t) + (c - q - r + t) + (p - t) + (q - t) + (r - t) + t == N
        steps:
          - title: Total the single sets and the pairs
            text: |
              The languages add up to @{a + b + c}, and the pairs add up to @{p + q + r}.
          - title: Find how many know at least one
            text: |
              Subtract the pairs and restore the triple overlap.
              $$@{a + b + c} - @{p + q + r} + @{t} = @{U}$$
          - title: Look outside the union
            text: |
              That leaves $@{N} - @{U} = @{N - U}$.
        takeaway: The signs in inclusion-exclusion alternate with the number of sets that overlap.
      - id: multiples-of-any
        title: Multiples of any of three numbers
        skill: 6
        kind: chain
        variants:
          - {N: 300, a: 4, b: 6, c: 5}
          - {N: 360, a: 6, b: 9, c: 4}
          - {N: 420, a: 6, b: 10, c: 7}
        let:
          one: N / a + N / b + N / c
          two: N / lcm(a, b) + N / lcm(a, c) + N / lcm(b, c)
          three: N / lcm(a, b, c)
        prompt: |
          How many integers from 1 to @{N} are divisible by at least one of @{a}, @{b} and @{c}?
        number:
          answer: one - two + three
          slips:
            - value: one
              why: That counts common multiples more than once.
            - value: one - two
              why: The multiples of all three have been removed too often.
        verify: answer == countOf(f(x) = mod(x, a) * mod(x, b) * mod(x, c) == 0, 1, N)
        steps:
          - title: Count the multiples of each number
            text: |
              Dividing @{N} by each gives $@{N / a} + @{N / b} + @{N / c} = @{one}$.
          - title: Count the overlaps of pairs
            text: |
              Use least common multiples, not products. They are @{lcm(a, b)}, @{lcm(a, c)} and @{lcm(b, c)}.
              $$@{N / lcm(a, b)} + @{N / lcm(a, c)} + @{N / lcm(b, c)} = @{two}$$
          - title: Restore the overlap of all three
            text: |
              There are @{three} multiples of @{lcm(a, b, c)}.
              $$@{one} - @{two} + @{three} = @{one - two + three}$$
        takeaway: Being divisible by two numbers means being divisible by their least common multiple.
      - id: digit-sum
        title: Codes with a given digit sum
        skill: 5
        kind: chain
        variants:
          - {s: 12}
          - {s: 14}
          - {s: 17}
        let:
          whole: combinations(s + 2, 2)
          over: combinations(s - 8, 2)
        prompt: |
          How many of the codes from 000 to 999 have digits that add up to @{s}?
        number:
          answer: whole - 3 * over
          slips:
            - value: whole
              why: That allows a "digit" of 10 or more.
            - value: whole - over
              why: Any of the three places can be the one that is too large.
        run:
          python: print(sum(sum(map(int, str(x))) == @{s} for x in range(1000)))
        steps:
          - title: Ignore the upper limit at first
            text: |
              Share @{s} units among three places.
              $$\binom{@{s + 2}}{2} = @{whole}$$
          - title: Count the solutions in which a given place overflows
            text: |
              Give it 10 in advance, and share the other @{s - 10}.
              $$\binom{@{s - 8}}{2} = @{over}$$
          - title: Remove the overflows
            text: |
              Two places cannot both overflow, as that would take 20.
              $$@{whole} - 3 \times @{over} = @{whole - 3 * over}$$
        takeaway: Handle an upper limit by subtracting the solutions that exceed it.
