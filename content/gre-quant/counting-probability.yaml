skills:
  - Count the members of overlapping sets
  - Count a series of choices by multiplying
  - Count arrangements and selections
  - Find probabilities of single, opposite and mutually exclusive events
  - Compare draws made with and without replacement
  - Find an expected value from a probability distribution
lessons:
  - id: sets-and-choices
    title: Overlapping Sets and Successive Choices
    cards:
      - title: Count the overlap once
        text: |
          Adding two sets counts their shared members twice, so subtract the overlap once. If 12 people sing, 9 dance and 4 do both, then $12 + 9 - 4 = 17$ do at least one. In a group of 20, that leaves 3 who do neither.

          With three sets, ask how many times each person was counted. Adding the three sizes counts someone in exactly two sets twice, and someone in all three sets three times.
        figures:
          - alt: A Venn diagram. 8 only sing, 4 do both, 5 only dance, and 3 are outside both circles.
            diagram: |
              rect 0,0 10,5.6 gray
              circle 3.9,2.4 2 blue
              circle 6.1,2.4 2 orange
              text 3,2.4 "8"
              text 5,2.4 "4"
              text 7,2.4 "5"
              text 9.2,0.7 "3"
              text 3.2,4.9 "Sing"
              text 6.8,4.9 "Dance"
              height 150
      - title: Multiply the choices
        text: |
          When a task is a series of choices, and the number of options at each stage does not depend on the earlier picks, multiply those numbers.

          A code of two different letters followed by one digit can be made in $26 \times 25 \times 10 = 6500$ ways. Which letters are open in the second place depends on the first, but there are always 25 of them, and that is all that the rule needs.
      - title: Fill the fussiest place first
        text: |
          Begin with the places that have restrictions. To count odd two-digit numbers with different digits, choose the units digit in 5 ways. The tens digit cannot be 0 or that digit, which leaves 8. So there are $5 \times 8 = 40$.

          If the number of options at one stage **does** depend on an earlier pick, split the count into cases that do not overlap. Multiply within each case, and add the cases.
    problems:
      - id: only-one-language
        title: Students in just one of two classes
        skill: 1
        variants:
          - {N: 120, a: 70, b: 45, z: 23}
          - {N: 200, a: 115, b: 80, z: 36}
          - {N: 90, a: 48, b: 37, z: 19}
        let:
          both: a + b - (N - z)
        prompt: |
          Of @{N} students, @{a} study Spanish, @{b} study French and @{z} study neither language. How many study Spanish but not French?
        number:
          answer: a - both
          slips:
            - value: both
              why: That is the number who study both languages.
            - value: a - b
              why: That removes all the French students from the Spanish group, but only some of them are in it.
        verify: answer + b + z == N
        steps:
          - title: Find how many study at least one language
            text: |
              Remove those who study neither: $@{N} - @{z} = @{N - z}$.
          - title: Find the overlap
            text: |
              The two classes add to @{a + b}, and the excess is the students counted twice.
              $$@{a + b} - @{N - z} = @{both}$$
          - title: Take the overlap out of the Spanish group
            text: |
              That leaves $@{a} - @{both} = @{a - both}$ who study only Spanish.
        takeaway: The amount by which two sets add to more than their union is their overlap.
      - id: striped-banner
        title: Coloring the stripes of a banner
        skill: 2
        variants:
          - {n: 4, c: 5}
          - {n: 5, c: 6}
          - {n: 4, c: 7}
        prompt: |
          A banner has @{n} stripes, from top to bottom. Each stripe is to be one of @{c} colors. A color may be used more than once, but neighboring stripes must differ. How many different banners are possible?
        number:
          answer: c * (c - 1)^(n - 1)
          slips:
            - value: permutations(c, n)
              why: That never reuses a color. Only the color of the stripe just above is ruled out.
            - value: c^n
              why: That lets neighboring stripes match.
        verify: 'color(k, j) = mod(floor(k / c^j), c); clashes(k) = countOf(g(j) = color(k, j) == color(k, j + 1), 0, n - 2); answer == countOf(f(k) = clashes(k) == 0, 0, c^n - 1)'
        steps:
          - title: Color the top stripe
            text: |
              Nothing restricts it yet, so it has @{c} options.
          - title: Work down one stripe at a time
            text: |
              Each later stripe must avoid only the color just above it. That leaves @{c - 1} options for each of the other @{n - 1} stripes, whatever came before.
          - title: Multiply the options
            text: |
              Every series of picks gives a different banner.
              $$@{c} \times @{c - 1}^@{n - 1} = @{commas(c * (c - 1)^(n - 1))}$$
        takeaway: Count the options at each stage by asking exactly what the earlier choices rule out.
      - id: limits-on-an-overlap
        title: An overlap that is not given
        skill: 1
        variants:
          - {N: 80, a: 55, b: 42, z: 6, B: 20, key: a}
          - {N: 100, a: 60, b: 48, z: 10, B: 30, key: unknown}
          - {N: 150, a: 96, b: 70, z: 15, B: 25, key: a}
        let:
          lo: a + b - N + z
        prompt: |
          Of the @{N} residents of a building, @{a} own a car and @{b} own a bicycle. At least @{z} residents own neither. Compare the quantities.

          **Quantity A:** The number of residents who own both a car and a bicycle

          **Quantity B:** @{B}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That assumes that most bicycle owners have cars. If exactly @{z} own neither, only @{lo} own both.
            - id: b
              text: Quantity B is greater
              why: That makes the overlap too small by undercounting those who own neither. It can be as large as @{b}.
            - id: equal
              text: The two quantities are equal
              why: That treats the overlap as fixed. "At least" lets it be anything from @{lo} to @{b}.
            - id: unknown
              text: The relationship cannot be determined
              why: The overlap is not fixed, but once those who own neither are set aside, even its least value is @{lo}.
        verify: 's = map(filter(0:min(a, b), f(x) = N - (a - x) - (b - x) - x >= z), g(x) = sign(x - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Spread the owners as widely as possible
            text: |
              At most $@{N} - @{z} = @{N - z}$ residents own anything. The two groups add to @{a + b}, so at least $@{a + b} - @{N - z} = @{lo}$ residents are counted twice.
          - title: Pack them as tightly as possible
            text: |
              All @{b} bicycle owners could have cars. Then @{N - a} residents would own neither, which is allowed.
          - title: Compare the range with Quantity B
            text: |
              The overlap can be any whole number from @{lo} to @{b}. @{key == "a" ? "Even the least of these exceeds Quantity B, so Quantity A is greater" : "Quantity B is inside that range, so the relationship cannot be determined"}.
        takeaway: An overlap is least when the sets cover as many people as possible, and greatest when one set lies inside the other.
      - id: multiples-of-exactly-one
        title: Multiples of one number but not both
        skill: 1
        kind: chain
        variants:
          - {N: 540, a: 6, b: 9}
          - {N: 960, a: 8, b: 12}
          - {N: 750, a: 10, b: 15}
        let:
          L: lcm(a, b)
          S: N / a + N / b
        prompt: |
          How many of the integers from 1 to @{N}, inclusive, are multiples of @{a} or of @{b}, but not of both?
        choice:
          show: '@{it}'
          right: {value: S - 2 * N / L}
          wrong:
            - value: S - N / L
              why: That subtracts the common multiples once, which still counts each of them one time.
            - value: S
              why: That counts each common multiple twice, when it should not be counted at all.
            - value: S - 2 * N / (a * b)
              why: That takes the common multiples to be those of @{a * b}. Every multiple of @{L} is one.
            - value: N / a - N / L
              why: That counts multiples of @{a} that are not multiples of @{b}, but not the other way around.
        verify: answer == countOf(f(x) = (mod(x, a) == 0) != (mod(x, b) == 0), 1, N)
        steps:
          - title: Count each set of multiples
            text: |
              There are $@{N}/@{a} = @{N / a}$ multiples of @{a} and $@{N}/@{b} = @{N / b}$ multiples of @{b}.
          - title: Count the overlap
            text: |
              A multiple of both is a multiple of their least common multiple, @{L}. There are $@{N}/@{L} = @{N / L}$ of those.
          - title: Remove the overlap from both sets
            text: |
              The common multiples appear in each count and are wanted in neither.
              $$@{N / a} + @{N / b} - 2(@{N / L}) = @{S - 2 * N / L}$$
        takeaway: Subtract the overlap once for "at least one" and twice for "exactly one."
      - id: three-workshops
        title: People counted by three lists
        skill: 1
        kind: chain
        variants:
          - {N: 90, a: 55, b: 48, c: 42, t: 10, key: a}
          - {N: 100, a: 64, b: 56, c: 48, t: 12, key: equal}
          - {N: 80, a: 52, b: 45, c: 38, t: 7, key: b}
        let:
          S: a + b + c
          two: S - N - 2 * t
          one: N - t - two
        prompt: |
          Each of the @{N} people at a conference attended at least one of its three workshops. The workshops had @{a}, @{b} and @{c} attendees, and @{t} people attended all three. Compare the quantities.

          **Quantity A:** The number who attended exactly one workshop

          **Quantity B:** The number who attended exactly two workshops
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That charges three extra counts to each person who attended everything. One of the three is that person's proper count, so only two are extra.
            - id: b
              text: Quantity B is greater
              why: That credits too many of the @{S - N} extra counts to people in two workshops. Those in all three account for @{2 * t} of them.
            - id: equal
              text: The two quantities are equal
              why: An even split of the other @{N - t} people would not give attendance figures that total @{S}.
            - id: unknown
              text: The relationship cannot be determined
              why: The overlap of each separate pair is unknown, but the total of those overlaps is fixed.
        verify: 's = map(filter(0:(N - t), f(x) = x + 2 * (N - t - x) + 3 * t == a + b + c), g(x) = sign(x - (N - t - x))); answer == ["b", "equal", "a"][s[1] + 2]'
        steps:
          - title: Compare total attendance with the number of people
            text: |
              The three lists hold $@{a} + @{b} + @{c} = @{S}$ names for only @{N} people. So there are @{S - N} extra counts.
          - title: Account for the extra counts
            text: |
              Someone at exactly two workshops adds one extra count, and someone at all three adds two. The number at exactly two is
              $$@{S - N} - 2(@{t}) = @{two}$$
          - title: Find who is left
            text: |
              Everyone else attended exactly one.
              $$@{N} - @{two} - @{t} = @{one}$$
              With @{one} against @{two}, @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: When three sets are added, members of exactly two are counted once too often and members of all three twice too often.
      - id: even-with-different-digits
        title: Even numbers with no repeated digit
        skill: 2
        kind: chain
        variants:
          - {h: 5}
          - {h: 3}
          - {h: 7}
        let:
          ev: (9 - h) / 2
          od: ev + 1
        prompt: |
          How many even integers between @{commas(1000 * h)} and 10,000 have four different digits?
        number:
          answer: 56 * (5 * od + 4 * ev)
          slips:
            - value: 56 * 5 * (od + ev)
              why: That always allows five units digits, but an even thousands digit uses one of them up.
            - value: 56 * 4 * (od + ev)
              why: That always allows only four units digits, but an odd thousands digit leaves all five.
            - value: 252 * (od + ev)
              why: That takes half of all the numbers with different digits. More of the allowed leading digits are odd, so even endings are more than half.
            - value: 56 * (4 * od + 5 * ev)
              why: That swaps the two cases, which counts the odd integers instead.
        verify: 'ok(a, b, c, d) = (a - b) * (a - c) * (a - d) * (b - c) * (b - d) * (c - d) != 0; answer == countOf(f(k) = ok(floor(k / 500), mod(floor(k / 50), 10), mod(floor(k / 5), 10), mod(2 * k, 10)), 500 * h, 4999)'
        steps:
          - title: Find the two places that compete
            text: |
              The thousands digit runs from @{h} to 9, and the units digit must be 0, 2, 4, 6 or 8. An even thousands digit takes one of those five, so two cases are needed.
          - title: Count the pairs of end digits
            text: |
              An odd thousands digit has @{plural(od, "option")} and leaves 5 units digits. An even one has @{plural(ev, "option")} and leaves 4.
              $$@{od} \times 5 + @{ev} \times 4 = @{5 * od + 4 * ev}$$
          - title: Fill the middle places
            text: |
              In both cases two digits are used, which leaves 8 for the hundreds place and then 7 for the tens.
              $$@{5 * od + 4 * ev} \times 8 \times 7 = @{commas(56 * (5 * od + 4 * ev))}$$
        takeaway: When one restricted place changes the options for another, split the count into cases.
  - id: selections-and-events
    title: Selections and Events
    cards:
      - title: Does order matter?
        text: |
          There are $n!$ ways to put $n$ different things in a row. To fill three **different** posts from 9 people, multiply: $9 \times 8 \times 7 = 504$.

          If the three just form a team, each team has been counted $3! = 6$ times. Dividing gives the number of **combinations**, "9 choose 3":
          $$\binom{9}{3} = \frac{9 \times 8 \times 7}{3!} = 84$$
          Choosing 3 to take is the same as choosing 6 to leave, so "9 choose 6" is also 84.
      - title: Handling a restriction
        text: |
          It is often easier to count everything and subtract what is forbidden. Of the 10 pairs that can be picked from 3 men and 2 women, 3 are all men, so 7 include a woman.

          To keep some items **apart** in a row, lay out the others first and use the gaps. Three plain tiles make four gaps, counting the ends. Two identical gold tiles that may not touch take two different gaps, in $\binom{4}{2} = 6$ ways.
      - title: Combining events
        text: |
          With equally likely outcomes, a probability is the favorable count over the total count. The chance that an event fails is 1 minus the chance that it happens. For two events, the chance of at least one is the sum of their chances minus the chance of both.

          **Mutually exclusive** events never happen together. For **independent** events, the chance of both is the product. So events with chances 0.5 and 0.2 give "at least one" a chance of 0.7 if exclusive and 0.6 if independent. Assume neither unless you are told.
    problems:
      - id: four-counts
        title: Four ways to pick from one group
        skill: 3
        variants:
          - {n: 6}
          - {n: 7}
        prompt: |
          A club has @{n} members. Match each task to the number of ways to do it.
        match:
          - left: Pick a team of 3
            right: '@{combinations(n, 3)}'
            why: Order does not matter, so the ordered count is divided by 6.
          - left: Fill 3 offices with different people
            right: '@{permutations(n, 3)}'
            why: Order matters, and each pick leaves one fewer person.
          - left: Award 3 different prizes, repeats allowed
            right: '@{n^3}'
            why: All @{n} members are available for every prize.
          - left: Line up all the members
            right: '@{commas(factorial(n))}'
            why: The options fall from @{n} to 1 along the line.
        steps:
          - title: Ask whether a person can be picked twice
            text: |
              Only the prizes allow that, so each has @{n} options and there are $@{n}^3 = @{n^3}$ ways.
          - title: Let the options shrink for ordered picks
            text: |
              Three offices give $@{n} \times @{n - 1} \times @{n - 2} = @{permutations(n, 3)}$. Carrying on to the last member gives $@{n}! = @{factorial(n)}$ lines.
          - title: Divide out the order for a team
            text: |
              The same three people can hold the offices in $3! = 6$ ways, so there are $@{permutations(n, 3)}/6 = @{combinations(n, 3)}$ teams.
        takeaway: Before counting, ask whether repeats are allowed and whether order matters.
      - id: at-least-one-alarm
        title: At least one of three alarms
        skill: 4
        variants:
          - {p: 0.8, q: 0.7, r: 0.5}
          - {p: 0.9, q: 0.6, r: 0.75}
          - {p: 0.6, q: 0.5, r: 0.3}
        let:
          none: (1 - p) * (1 - q) * (1 - r)
        prompt: |
          Three sensors work independently. The probabilities that they detect a certain leak are @{p}, @{q} and @{r}. What is the probability, as a decimal, that at least one of them detects it?
        number:
          answer: round(1 - none, 6)
          slips:
            - value: round(p * q * r, 6)
              why: That is the probability that all three detect the leak.
            - value: round(1 - p * q * r, 6)
              why: That is the probability that at least one sensor misses it.
        verify: near(answer, p + (1 - p) * q + (1 - p) * (1 - q) * r)
        steps:
          - title: Name the opposite event
            text: |
              "At least one detects it" can happen in seven ways. It fails in only one, when all three miss.
          - title: Multiply the chances of missing
            text: |
              Each sensor misses with probability 1 minus its own, and independence lets us multiply.
              $$@{1 - p} \times @{1 - q} \times @{1 - r} = @{none}$$
          - title: Subtract from certainty
            text: |
              Every other outcome has a detection: $1 - @{none} = @{1 - none}$.
        takeaway: The probability of at least one is 1 minus the probability of none.
      - id: small-and-large-committees
        title: Small committees and large ones
        skill: 3
        variants:
          - {n: 14, p: 4, q: 10, key: equal}
          - {n: 15, p: 4, q: 12, key: a}
          - {n: 13, p: 3, q: 9, key: b}
        prompt: |
          A department has @{n} members. Compare the quantities.

          **Quantity A:** The number of different committees of @{p} members that can be formed

          **Quantity B:** The number of different committees of @{q} members that can be formed
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That thinks of how many committees fit into the department at once. Committees of @{q} are as numerous as the groups of @{n - q} that they leave out.
            - id: b
              text: Quantity B is greater
              why: That counts as if order mattered. Past half of the department, a larger committee can be formed in fewer ways.
            - id: equal
              text: The two quantities are equal
              why: Two different sizes give the same count only when they add to @{n}, and these add to @{p + q}.
            - id: unknown
              text: The relationship cannot be determined
              why: Both counts depend only on the sizes given, so each is a fixed number.
        verify: 'answer == ["b", "equal", "a"][sign(factorial(q) * factorial(n - q) - factorial(p) * factorial(n - p)) + 2]'
        steps:
          - title: Describe a large committee by who is left out
            text: |
              Picking @{q} members to serve is the same as picking the $@{n} - @{q} = @{n - q}$ who do not.
          - title: Count both as small selections
            text: |
              Order does not matter, so these are combinations.
              $$\begin{aligned} A &= \binom{@{n}}{@{p}} = @{combinations(n, p)} \\ B &= \binom{@{n}}{@{n - q}} = @{combinations(n, q)} \end{aligned}$$
          - title: Notice the shortcut
            text: |
              Up to half of the group, a larger selection can be made in more ways. So comparing @{p} with @{n - q} already shows that @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: Choosing who is in a group is the same as choosing who is out of it.
      - id: panel-with-both-kinds
        title: A panel that needs both professions
        skill: 3
        kind: chain
        variants:
          - {a: 6, b: 5}
          - {a: 7, b: 5}
          - {a: 8, b: 6}
        let:
          T: combinations(a + b, 4)
          A: combinations(a, 4)
          B: combinations(b, 4)
        prompt: |
          A panel of 4 people is to be chosen from @{a} doctors and @{b} nurses. How many different panels include at least one doctor and at least one nurse?
        choice:
          show: '@{commas(it)}'
          right: {value: T - A - B}
          wrong:
            - value: T
              why: That includes the panels drawn from only one profession.
            - value: T - A
              why: That removes the panels of four doctors but keeps those of four nurses.
            - value: a * b * combinations(a + b - 2, 2)
              why: That picks a doctor, a nurse and then any two others, which reaches each panel several times.
            - value: combinations(a, 2) * combinations(b, 2)
              why: That counts only panels with two of each. A split of three and one is allowed too.
        verify: answer == sumOf(f(k) = combinations(a, k) * combinations(b, 4 - k), 1, 3)
        steps:
          - title: Count the panels with no restriction
            text: |
              Any 4 of the @{a + b} people will do, in no particular order.
              $$\frac{@{a + b} \cdot @{a + b - 1} \cdot @{a + b - 2} \cdot @{a + b - 3}}{4!} = @{T}$$
          - title: Count the panels that break the rule
            text: |
              A panel fails if it is all doctors or all nurses, and no panel is both.
              $$\binom{@{a}}{4} + \binom{@{b}}{4} = @{A} + @{B}$$
          - title: Remove them
            text: |
              Every other panel has both professions.
              $$@{T} - @{A} - @{B} = @{T - A - B}$$
        takeaway: For "at least one of each," subtract the one-sided selections instead of reserving places, which overcounts.
      - id: neither-event
        title: The chance that neither event happens
        skill: 4
        kind: chain
        variants:
          - {p: 0.5, q: 0.3, B: 0.35, key: unknown}
          - {p: 0.4, q: 0.25, B: 0.3, key: a}
          - {p: 0.6, q: 0.3, B: 0.45, key: b}
        let:
          lo: 1 - p - q
          hi: 1 - p
        prompt: |
          In a probability experiment, event $E$ has probability @{p} and event $F$ has probability @{q}. Compare the quantities.

          **Quantity A:** The probability that neither $E$ nor $F$ occurs

          **Quantity B:** @{B}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That confuses "neither" with "not both." If the events never occur together, the chance of neither is only @{lo}.
            - id: b
              text: Quantity B is greater
              why: 'That @{key == "a" ? "multiplies the two given probabilities, which is not the chance of neither" : "assumes that the events are mutually exclusive"}. If $F$ occurs only when $E$ does, the chance of neither is @{hi}.'
            - id: equal
              text: The two quantities are equal
              why: That gives Quantity A a single value, which needs an assumption such as independence. None is stated.
            - id: unknown
              text: The relationship cannot be determined
              why: The overlap is unknown, but every possible overlap puts Quantity A from @{lo} to @{hi}, all on one side of @{B}.
        verify: 's = map(0:10, f(k) = sign(round(1 - (p - q * k / 10) - q - B, 8))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Notice what is not stated
            text: |
              Nothing says that the events are independent or mutually exclusive. The chance of both can be anything from 0 to @{q}, so test those extremes.
          - title: Make the overlap as small as possible
            text: |
              If the events never occur together, they cover the most ground. The chance of neither is $1 - @{p} - @{q} = @{lo}$.
          - title: Make the overlap as large as possible
            text: |
              If $F$ occurs only when $E$ does, it adds nothing to $E$. The chance of neither is $1 - @{p} = @{hi}$.
          - title: Check Quantity B against both extremes
            text: |
              Quantity A runs from @{lo} to @{hi}, and @{B} is @{key == "a" ? "below that whole range. Quantity A is greater" : key == "b" ? "above that whole range. Quantity B is greater" : "inside that range. The relationship cannot be determined"}.
        takeaway: When the link between two events is not given, test both the least and the greatest possible overlap.
      - id: no-two-side-by-side
        title: Three people in a row of seats
        skill: 3
        kind: chain
        variants:
          - {n: 8}
          - {n: 9}
          - {n: 10}
        let:
          T: combinations(n, 3)
          G: combinations(n - 2, 3)
        prompt: |
          Three people are assigned at random to three different seats in a row of @{n} empty seats. What is the probability that no two of them sit next to each other?
        choice:
          show: '$@{frac(it)}$'
          right: {value: G / T}
          wrong:
            - value: 1 - G / T
              why: That is the probability that at least two of them are neighbors.
            - value: 1 - (n - 2) / T
              why: That rules out only all three sitting together. A single pair of neighbors must be ruled out too.
            - value: 1 - 2 / n
              why: That keeps one particular pair apart and ignores the other two pairs.
            - value: 1 - (n - 1) * (n - 2) / T
              why: That removes a neighboring pair with any third seat, which removes each block of three seats twice.
        verify: 'gap(a, b, c) = min(abs(a - b), abs(a - c), abs(b - c)); g(k) = gap(mod(k, n), mod(floor(k / n), n), floor(k / n^2)); near(answer, countOf(u(k) = g(k) > 1, 0, n^3 - 1) / countOf(v(k) = g(k) > 0, 0, n^3 - 1))'
        steps:
          - title: Count the possible sets of seats
            text: |
              Only which seats are taken matters, and all sets of three are equally likely.
              $$\frac{@{n} \cdot @{n - 1} \cdot @{n - 2}}{3!} = @{T}$$
          - title: Use the empty seats as dividers
            text: |
              Lay out the @{n - 3} empty seats in a row. They make @{n - 2} gaps, counting both ends. No two people are neighbors exactly when the occupied seats go into three different gaps.
              $$\binom{@{n - 2}}{3} = @{G}$$
          - title: Divide the favorable count by the total
            text: |
              Both counts ignore who sits where, so they can be compared directly.
              $$\frac{@{G}}{@{T}} = @{frac(G, T)}$$
        takeaway: To keep items apart, place everything else first and choose among the gaps.
  - id: draws-and-expectation
    title: Repeated Draws and Expected Value
    cards:
      - title: With or without replacement
        text: |
          Multiply along a series of draws, using what is in the bag at each moment. Take a bag of 2 red and 3 blue chips. If the first chip is **replaced**, the chance of two reds is $\tfrac25 \cdot \tfrac25 = 0.16$. If it is not, one red is gone, and the chance is $\tfrac25 \cdot \tfrac14 = 0.1$.

          Keeping a chip out makes its color rarer and every other color more common on the next draw.
      - title: Add the separate paths
        text: |
          If a result can be reached by several series of draws, find the probability of each and add them. They cannot happen together, so nothing is counted twice.

          From 2 red and 3 blue chips without replacement, red then blue has probability $\tfrac25 \cdot \tfrac34 = 0.3$. Blue then red has $\tfrac35 \cdot \tfrac24 = 0.3$. So the chance of one of each is 0.6.
      - title: Expected value is a weighted mean
        text: |
          A probability distribution lists each possible value with its probability, and those probabilities add to 1. The **expected value**, or mean, multiplies each value by its probability and adds the products.

          If a game pays 0 with probability 0.7 and 10 with probability 0.3, then
          $$0 \times 0.7 + 10 \times 0.3 = 3$$
          The game never pays 3. That is its average payment over many plays. If no table is given, build one first.
    problems:
      - id: mean-with-a-gap
        title: A distribution with one entry missing
        skill: 6
        variants:
          - {a: 0.1, b: 0.35, d: 0.15}
          - {a: 0.25, b: 0.4, d: 0.05}
          - {a: 0.05, b: 0.2, d: 0.3}
        let:
          c: round(1 - a - b - d, 6)
          E: round(b + 2 * c + 5 * d, 6)
        prompt: |
          The table gives every possible value of a random variable $X$ and its probability. What is the expected value of $X$?

          | Value | Probability |
          |---|---|
          | 0 | @{a} |
          | 1 | @{b} |
          | 2 | $p$ |
          | 5 | @{d} |
        number:
          answer: E
          slips:
            - value: '2'
              why: That averages the four values as if they were equally likely.
            - value: round(b + 5 * d, 6)
              why: That leaves out the value 2, whose probability can be found from the others.
        verify: near(answer, (1 - a) + (1 - a - b) + 3 * d)
        steps:
          - title: Complete the distribution
            text: |
              One of the four values must occur, so the probabilities add to 1.
              $$p = 1 - @{a + b + d} = @{c}$$
          - title: Weight each value by its probability
            text: |
              The value 0 contributes nothing. The others give $1 \times @{b} = @{b}$, $2 \times @{c} = @{2 * c}$ and $5 \times @{d} = @{5 * d}$.
          - title: Add the contributions
            text: |
              The weights already total 1, so there is nothing to divide by.
              $$@{b} + @{2 * c} + @{5 * d} = @{E}$$
        takeaway: Use the total of 1 to fill a gap in a distribution, then add value times probability.
      - id: matching-socks
        title: Two socks of one color
        skill: 5
        variants:
          - {a: 5, b: 3, c: 2}
          - {a: 6, b: 4, c: 2}
          - {a: 4, b: 3, c: 2}
        let:
          n: a + b + c
          top: a * (a - 1) + b * (b - 1) + c * (c - 1)
          D: n * (n - 1)
        prompt: |
          A drawer holds @{a} black, @{b} gray and @{c} white socks. Two socks are taken at random, without replacement. What is the probability that they are the same color?
        choice:
          show: '$@{frac(it)}$'
          right: {value: top / D}
          wrong:
            - value: (a^2 + b^2 + c^2) / n^2
              why: That puts the first sock back before the second is taken.
            - value: top / n^2
              why: That removes the first sock from its color but not from the total.
            - value: a * (a - 1) / D
              why: That counts only a black pair. Gray and white pairs match too.
            - value: 1 - top / D
              why: That is the probability that the colors differ.
        verify: near(answer, 1 - (a * b + a * c + b * c) / combinations(a + b + c, 2))
        steps:
          - title: Find the chance of one kind of pair
            text: |
              After a black sock is taken, @{a - 1} of the remaining @{n - 1} are black.
              $$\frac{@{a}}{@{n}} \times \frac{@{a - 1}}{@{n - 1}} = \frac{@{a * (a - 1)}}{@{D}}$$
          - title: Do the same for the other colors
            text: |
              The denominator is again @{D}. The numerator is $@{b} \times @{b - 1} = @{b * (b - 1)}$ for gray and $@{c} \times @{c - 1} = @{c * (c - 1)}$ for white.
          - title: Add the three cases
            text: |
              Only one kind of pair can occur, so the probabilities add.
              $$\frac{@{a * (a - 1)} + @{b * (b - 1)} + @{c * (c - 1)}}{@{D}} = @{frac(top, D)}$$
        takeaway: Without replacement, both the matching count and the total drop by one for the second draw.
      - id: unseen-first-draw
        title: The second draw when the first is unseen
        skill: 5
        kind: chain
        prompt: |
          A jar holds 4 red marbles and 6 blue marbles. Two marbles are drawn at random, one after the other. Compare the quantities.

          **Quantity A:** The probability that the second marble is red, if the first is put back

          **Quantity B:** The probability that the second marble is red, if the first is set aside unseen
        choice:
          pick: '"equal"'
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That assumes that the first marble was red, leaving 3 reds in 9. It may have been blue.
            - id: b
              text: Quantity B is greater
              why: That shrinks the jar to 9 but keeps all 4 reds, which assumes that the first marble was blue.
            - id: equal
              text: The two quantities are equal
              why: Each marble is equally likely to be the second one drawn.
            - id: unknown
              text: The relationship cannot be determined
              why: The first color is unknown, but the chance of each color is known, so the two cases can be combined.
        verify: 'B = countOf(f(k) = floor(k / 10) != mod(k, 10) and mod(k, 10) < 4, 0, 99) / 90; answer == ["b", "equal", "a"][sign(round(0.4 - B, 9)) + 2]'
        steps:
          - title: Take the case with replacement
            text: |
              The jar is restored before the second draw, so Quantity A is $4/10 = 0.4$.
          - title: Split the other case by the first color
            text: |
              A red first marble leaves 3 reds among 9, and a blue one leaves 4. Weight each case by its chance.
              $$\frac{4}{10} \cdot \frac{3}{9} + \frac{6}{10} \cdot \frac{4}{9} = \frac{36}{90}$$
          - title: Compare, and see why
            text: |
              Since $36/90 = 0.4$, the quantities are equal. Each of the 10 marbles is as likely as any other to come second, and 4 of them are red.
        takeaway: A draw whose result you do not know leaves the probabilities for the next draw unchanged.
      - id: probabilities-from-the-mean
        title: Two missing probabilities
        skill: 6
        kind: chain
        variants:
          - {a: 0.2, d: 0.1, E: 2.5}
          - {a: 0.3, d: 0.15, E: 3.1}
          - {a: 0.15, d: 0.2, E: 3.55}
        let:
          s: round(1 - a - d, 6)
          w: round(E - a - 6 * d, 6)
          q: round((w - 2 * s) / 2, 6)
        prompt: |
          The table gives the probability distribution of the number of people in a booking at a restaurant. The expected number of people is @{E}. What is the probability, as a decimal, that a booking is for at least 4 people?

          | People | Probability |
          |---|---|
          | 1 | @{a} |
          | 2 | $p$ |
          | 4 | $q$ |
          | 6 | @{d} |
        number:
          answer: round(q + d, 6)
          slips:
            - value: q
              why: That is the probability of exactly 4 people. Bookings for 6 count too.
            - value: round(s / 2 + d, 6)
              why: That splits the missing probability equally, which does not give the stated mean.
        verify: near(a + 2 * (1 - a - answer) + 4 * (answer - d) + 6 * d, E)
        steps:
          - title: Use the total probability
            text: |
              The four probabilities add to 1, so
              $$p + q = 1 - @{a} - @{d} = @{s}$$
          - title: Use the expected value
            text: |
              The known rows contribute $@{a} + 6 \times @{d} = @{a + 6 * d}$, and the unknown rows supply the rest.
              $$2p + 4q = @{E} - @{a + 6 * d} = @{w}$$
          - title: Eliminate p
            text: |
              Subtract twice the first equation from the second. That leaves $2q = @{2 * q}$, so $q = @{q}$.
          - title: Add the rows that qualify
            text: |
              "At least 4" covers 4 and 6 people: $@{q} + @{d} = @{q + d}$.
        takeaway: A distribution and its mean give two equations, enough to find two missing probabilities.
      - id: expected-larger-card
        title: The larger of two cards
        skill: 6
        kind: chain
        variants:
          - {v: [1, 2, 4, 8, 10]}
          - {v: [2, 3, 5, 10, 20]}
          - {v: [1, 5, 6, 8, 15]}
        let:
          S: v[2] + 2 * v[3] + 3 * v[4] + 4 * v[5]
        prompt: |
          Five cards are marked @{v[1]}, @{v[2]}, @{v[3]}, @{v[4]} and @{v[5]}. Two of them are drawn at random, without replacement. What is the expected value of the larger of the two numbers drawn?
        choice:
          show: '@{it}'
          right: {value: S / 10}
          wrong:
            - value: mean(v)
              why: That is the expected value of a single card. Keeping the larger of two favors the high cards.
            - value: (sum(v) - v[1]) / 4
              why: That treats the four possible results as equally likely, but a higher card wins in more pairs.
            - value: (2 * S + sum(v)) / 25
              why: That allows the same card to be drawn twice, as if the first were replaced.
            - value: 2 * mean(v) - S / 10
              why: That gives the greatest weight to the lowest card, which is the expected value of the smaller number.
        verify: 'near(answer, sumOf(f(a) = sumOf(g(b) = a == b ? 0 : max(v[a], v[b]), 1, 5), 1, 5) / 20)'
        steps:
          - title: Count the equally likely pairs
            text: |
              Order does not affect which number is larger, and there are $\binom{5}{2} = 10$ pairs.
          - title: Build the distribution
            text: |
              A card is the larger one in as many pairs as there are cards below it.

              | Larger number | Probability |
              |---|---|
              | @{v[2]} | 0.1 |
              | @{v[3]} | 0.2 |
              | @{v[4]} | 0.3 |
              | @{v[5]} | 0.4 |
          - title: Add value times probability
            text: |
              Multiply across each row, then total the products.
              $$@{v[2] / 10} + @{v[3] / 5} + @{3 * v[4] / 10} + @{4 * v[5] / 10} = @{S / 10}$$
        takeaway: When outcomes are equally likely but the values they produce are not, build the distribution before averaging.
      - id: replacement-with-unknown-counts
        title: Two draws from a bag of unknown contents
        skill: 5
        kind: chain
        variants:
          - {event: are different colors, test: 1, key: b, verdict: 'These are the two quantities, so Quantity B is greater.'}
          - {event: are the same color, test: 2, key: a, verdict: 'A match is the opposite event, so it is more likely with replacement. Quantity A is greater.'}
        prompt: |
          A bag holds only red and green tokens, at least two of each. Two tokens are drawn at random, one after the other. Compare the quantities.

          **Quantity A:** The probability that the tokens @{event}, if the first is put back before the second draw

          **Quantity B:** The probability that the tokens @{event}, if the first is not put back
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Keeping a token out lowers the chance of its own color, but it raises the chance of the other color, which is the one needed.
            - id: b
              text: Quantity B is greater
              why: That notices the smaller total but not that the missing token has the very color needed for a match.
            - id: equal
              text: The two quantities are equal
              why: Each draw taken alone has the same chances either way, but this event links the two draws.
            - id: unknown
              text: The relationship cannot be determined
              why: Both probabilities depend on the counts, but their order is the same for all counts.
        verify: 'P(r, g, k) = (r * (r - k) + g * (g - k)) / ((r + g) * (r + g - k)); D(r, g) = (test == 2 ? 1 : -1) * (P(r, g, 0) - P(r, g, 1)); s = map(0:63, f(j) = sign(D(2 + mod(j, 8), 2 + 5 * floor(j / 8)))); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Write the chance of a mixed pair with replacement
            text: |
              Let there be $r$ red and $g$ green tokens, $n$ in all. A mixed pair is red then green or green then red, and the two orders are equally likely.
              $$2 \cdot \frac{r}{n} \cdot \frac{g}{n} = \frac{2rg}{n^2}$$
          - title: Write it again without replacement
            text: |
              The first draw removes none of the other color, so only the total changes.
              $$2 \cdot \frac{r}{n} \cdot \frac{g}{n - 1} = \frac{2rg}{n(n - 1)}$$
          - title: Compare the denominators
            text: |
              The numerators match and $n(n - 1) < n^2$. So a mixed pair is more likely without replacement, whatever the counts. @{verdict}
        takeaway: Drawing without replacement always makes a match less likely and a mixed pair more likely.
