skills:
  - Solve problems about distance, average speed and shared work
  - Turn a story about mixtures, ages or profit into an equation
  - Compare balances under simple and compound interest
  - Evaluate functions, made-up operations and sequences
  - Find slopes, intercepts and distances in the coordinate plane
  - Recognize parabolas, circles, and shifted or reflected graphs
lessons:
  - id: rates-and-stories
    title: Rates, Work and Mixtures
    cards:
      - title: Amount equals rate times time
        text: |
          Distance is speed times time, and work done is work rate times time. Someone who needs 4 hours for a job does $\tfrac14$ of it each hour.

          **Rates** add, and times do not. With a helper who needs 12 hours, the hourly rate is $\tfrac14 + \tfrac{1}{12} = \tfrac13$, so the job takes 3 hours. In the same way, two vehicles heading toward each other close the gap at the sum of their speeds.
      - title: Average speed uses totals
        text: |
          Average speed is total distance divided by total time. If no distance is given, choose a convenient one.

          Ride 30 miles out at 10 miles per hour and back at 15. The legs take 3 hours and 2 hours, so the average is $60/5 = 12$ miles per hour. That is below the midpoint of the speeds, because more of the time is spent at the slower one.
      - title: Name one unknown and track one total
        text: |
          Choose a letter, write the other amounts in terms of it, and find something that can be counted in two ways. For **ages**, everyone gains the same number of years. For **profit**, subtract the cost of everything bought from the revenue on what was sold.

          For **mixtures**, track the pure ingredient. Add $w$ liters of water to 6 liters of 50% juice to make it 20% juice. The 3 liters of pure juice do not change, so $3 = 0.2(6 + w)$ and $w = 9$.
    problems:
      - id: ages-then-and-later
        title: Ages in the past and the future
        skill: 2
        variants:
          - {p: 4, k: 5, q: 8}
          - {p: 3, k: 4, q: 9}
          - {p: 6, k: 6, q: 14}
        let:
          t: (p + q) / (k - 2)
        prompt: |
          Rosa was @{k} times as old as her cousin @{p} years ago. In @{q} years, she will be twice as old as her cousin. How many years old is Rosa now?
        number:
          answer: k * t + p
          slips:
            - value: k * t
              why: That is Rosa's age @{p} years ago.
            - value: t + p
              why: That is the cousin's age now.
        verify: 'cousin = (answer + q) / 2 - q; near(answer - p, k * (cousin - p))'
        steps:
          - title: Name the ages at the earlier time
            text: |
              If the cousin was $c$ years old then, Rosa was $@{k}c$. The later time is $@{p} + @{q} = @{p + q}$ years after that, for both of them.
          - title: Write and solve the later condition
            text: |
              Rosa's later age is twice the cousin's whole later age.
              $$\begin{aligned} @{k}c + @{p + q} &= 2(c + @{p + q}) \\ @{k - 2}c &= @{p + q} \\ c &= @{t} \end{aligned}$$
          - title: Return to the present
            text: |
              Rosa was $@{k} \times @{t} = @{k * t}$, so she is now $@{k * t} + @{p} = @{k * t + p}$.
        takeaway: Add the same number of years to both ages, and check which moment the question asks about.
      - id: profit-with-breakage
        title: Profit after some stock breaks
        skill: 2
        variants:
          - {c: 6, s: 10, b: 15, P: 600}
          - {c: 9, s: 15, b: 20, P: 540}
          - {c: 12, s: 20, b: 10, P: 1800}
        let:
          r: s * (1 - b / 100)
        prompt: |
          A dealer bought a shipment of vases at \$@{c} each. Of these, @{b}% broke and were thrown away, and the rest were sold at \$@{s} each. The dealer's profit on the shipment was @{money(P, 0)}. How many vases did the dealer buy?
        number:
          answer: P / (r - c)
          slips:
            - value: P / (s - c)
              why: That earns \$@{s - c} on every vase, as if none had broken.
            - value: P / (r - c) * (1 - b / 100)
              why: That is the number sold. The broken vases were bought too.
        verify: near((answer - answer * b / 100) * s - answer * c, P)
        steps:
          - title: Write the cost and the revenue
            text: |
              All $n$ vases were paid for, at a cost of $@{c}n$ dollars. Only @{100 - b}% were sold, bringing in $@{s}(@{1 - b / 100}n) = @{r}n$ dollars.
          - title: Set their difference equal to the profit
            text: |
              Profit is revenue minus the whole cost.
              $$@{r}n - @{c}n = @{P}$$
          - title: Solve for the number bought
            text: |
              Each vase bought earns @{money(r - c)} on average.
              $$n = \frac{@{P}}{@{r - c}} = @{P / (r - c)}$$
        takeaway: Cost counts everything bought, while revenue counts only what was sold.
      - id: trains-with-a-head-start
        title: Where two trains pass
        skill: 1
        kind: chain
        variants:
          - {D: 390, u: 60, v: 80, m: 40}
          - {D: 360, u: 72, v: 48, m: 50}
          - {D: 285, u: 80, v: 70, m: 45}
        let:
          h: u * m / 60
          t: (D - h) / (u + v)
        prompt: |
          Stations P and Q are @{D} miles apart. A train leaves P for Q at a constant @{u} miles per hour. Another leaves Q for P @{m} minutes later, on a parallel track, at a constant @{v} miles per hour. How many miles from P do the trains meet?
        choice:
          show: '@{round(it)}'
          right: {value: h + u * t}
          wrong:
            - value: u * t
              why: That leaves out the @{h} miles covered before the second train starts.
            - value: v * t
              why: That is the distance from Q, which the second train covers.
            - value: D * u / (u + v)
              why: That starts both trains at the same moment.
            - value: h + D * u / (u + v)
              why: That adds the head start but does not take it off the gap that the trains close together.
        verify: near(answer / u, m / 60 + (D - answer) / v)
        steps:
          - title: Deal with the head start
            text: |
              In @{m} minutes the first train covers $@{u} \times @{frac(m, 60)} = @{h}$ miles. The gap is then $@{D} - @{h} = @{D - h}$ miles.
          - title: Close the gap at the combined speed
            text: |
              The trains approach each other, so their speeds add.
              $$t = \frac{@{D - h}}{@{u} + @{v}} = @{t}\ \text{hours}$$
          - title: Total the first train's distance
            text: |
              The distance from P is all that the first train has traveled.
              $$@{h} + @{u} \times @{t} = @{h + u * t}\ \text{miles}$$
        takeaway: Remove a head start from the gap, then close what remains at the sum of the speeds.
      - id: limits-on-average-speed
        title: A faster drive home
        skill: 1
        kind: chain
        variants:
          - {u: 30, v: 45, D: 90, B: 60, key: b}
          - {u: 40, v: 60, D: 120, B: 50, key: unknown}
          - {u: 20, v: 60, D: 60, B: 30, key: a}
        let:
          lo: 2 * u * v / (u + v)
        prompt: |
          Ken drove to a lake at an average speed of @{u} miles per hour. He drove back along the same road at an average speed greater than @{v} miles per hour. Compare the quantities.

          **Quantity A:** His average speed for all the driving, in miles per hour

          **Quantity B:** @{B}
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That gives the fast leg too much weight. With a return speed just over @{v}, the average is only just over @{lo}.
            - id: b
              text: Quantity B is greater
              why: That holds the return speed near @{v} or below. A return at @{v + 20} gives an average of about @{fix(2 * u * (v + 20) / (u + v + 20), 0)}.
            - id: equal
              text: The two quantities are equal
              why: That fixes the return speed. It is only known to exceed @{v}, so the average is not a single number.
            - id: unknown
              text: The relationship cannot be determined
              why: The return speed is unknown, but the average is trapped strictly between @{lo} and @{2 * u}, and @{B} is not inside that range.
        verify: 's = map([0.1, 5, 20, 100, 5000], f(x) = sign(2 / (1 / u + 1 / (v + x)) - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Choose a length for the road
            text: |
              The length cancels, so take @{D} miles each way. The drive out lasts $@{D}/@{u} = @{D / u}$ hours.
          - title: Bound the total time
            text: |
              At exactly @{v} miles per hour the return would take @{plural(D / v, "hour")}. It really takes less than that, but more than no time. So the total is between @{D / u} and @{D / u + D / v} hours.
          - title: Turn the times into speeds
            text: |
              Divide the @{2 * D} miles by each limit.
              $$\frac{@{2 * D}}{@{D / u + D / v}} = @{lo}, \quad \frac{@{2 * D}}{@{D / u}} = @{2 * u}$$
              The average lies strictly between these. @{key == "a" ? "It is always above Quantity B, so Quantity A is greater" : key == "b" ? "It never reaches Quantity B, so Quantity B is greater" : "It can fall on either side of Quantity B, so the relationship cannot be determined"}.
        takeaway: On a round trip, no return speed can lift the average to twice the outward speed.
      - id: drain-and-replace
        title: Strengthening a tank of coolant
        skill: 2
        kind: chain
        variants:
          - {V: 60, a: 20, b: 80, c: 40}
          - {V: 45, a: 30, b: 90, c: 54}
          - {V: 72, a: 15, b: 75, c: 35}
        let:
          x: V * (c - a) / (b - a)
        prompt: |
          A tank holds @{V} liters of coolant that is @{a}% antifreeze by volume. Some is drained and replaced with the same volume of coolant that is @{b}% antifreeze. The result is @{c}% antifreeze. How many liters were replaced?
        choice:
          show: '@{round(it, 1)}'
          right: {value: x}
          wrong:
            - value: V * (c - a) / (b - c)
              why: That adds the stronger coolant without draining any, so the volume grows past @{V} liters.
            - value: V * (c - a) / b
              why: That forgets that the drained liquid carries antifreeze away with it.
            - value: V - x
              why: That is the amount of the original coolant that stays in the tank.
            - value: V * (c - a) / 100
              why: That is the extra pure antifreeze needed. Each liter replaced supplies only @{(b - a) / 100} liter of it.
        verify: near(((V - answer) * a + answer * b) / V, c)
        steps:
          - title: Find how much antifreeze must be gained
            text: |
              The volume stays at @{V} liters. The antifreeze in it goes from $@{a / 100} \times @{V} = @{a * V / 100}$ liters to $@{c / 100} \times @{V} = @{c * V / 100}$ liters, a gain of @{(c - a) * V / 100}.
          - title: Find the gain from replacing one liter
            text: |
              A drained liter removes @{a / 100} liter of antifreeze, and its replacement brings @{b / 100}. The net gain is $@{b / 100} - @{a / 100} = @{(b - a) / 100}$ liter.
          - title: Divide the total gain by the gain per liter
            text: |
              That tells how many liters must be swapped.
              $$\frac{@{(c - a) * V / 100}}{@{(b - a) / 100}} = @{x}$$
        takeaway: In a replacement problem, count the ingredient that leaves as well as the ingredient that enters.
      - id: pumps-in-turn
        title: Two pumps together and in turn
        skill: 1
        kind: chain
        variants:
          - {T: 12, a: 8, b: 18}
          - {T: 6, a: 4, b: 12}
          - {T: 10, a: 4, b: 25}
        let:
          Y: (b - a) / (1 - a / T)
        prompt: |
          Working together at their constant rates, pumps X and Y fill an empty tank in @{T} hours. The empty tank can also be filled by running X alone for @{a} hours and then Y alone for @{b} hours. How many hours would Y alone take to fill the empty tank?
        choice:
          show: '@{round(it, 1)}'
          right: {value: Y}
          wrong:
            - value: 1 / (1 / T - 1 / Y)
              why: That is the time for pump X alone.
            - value: b / (1 - a / T)
              why: That credits X with the rate of both pumps during its @{a} hours, and so spreads the remainder over all @{b} of Y's hours.
            - value: a + b
              why: That lets Y do X's share in the same @{a} hours, but the pumps have different rates.
            - value: (b - a) / (a / T)
              why: That pairs Y's extra @{b - a} hours with the $@{frac(a, T)}$ of the tank filled jointly, instead of with the rest.
        verify: 'rateY = 1 / answer; rateX = 1 / T - rateY; near(a * rateX + b * rateY, 1)'
        steps:
          - title: Regroup the hours to use the joint rate
            text: |
              The order of pumping does not matter. Running X for @{a} hours and Y for @{b} does the same work as running both for @{a} hours and then Y for @{b - a} more.
          - title: Find what the joint hours achieve
            text: |
              Together the pumps fill $@{frac(1, T)}$ of the tank each hour. In @{a} hours they fill $@{frac(a, T)}$ of it and leave $@{frac(T - a, T)}$.
          - title: Scale Y's part up to a whole tank
            text: |
              Y alone fills that $@{frac(T - a, T)}$ in @{b - a} hours, so a full tank takes
              $$@{b - a} \div @{frac(T - a, T)} = @{Y}\ \text{hours}$$
        takeaway: When you know a combined rate, regroup the work so that as much of it as possible is done together.
  - id: interest-and-functions
    title: Interest, Functions and Sequences
    cards:
      - title: Simple adds, compound multiplies
        text: |
          With a principal $P$ and a yearly rate $r$ as a decimal, the balance after $t$ years is
          $$\begin{aligned} \text{simple:}\quad & P(1 + rt) \\ \text{compound:}\quad & P(1 + r)^t \end{aligned}$$
          Simple interest adds equal **amounts** in equal times. Compound interest multiplies by equal **factors**, because interest earns interest. At 10% for two years, \$500 grows to \$600 with simple interest and to \$605 compounded annually.

          To compound $n$ times a year, divide the rate by $n$ and multiply the number of periods by $n$.
      - title: A definition is a recipe
        text: |
          A function or a made-up symbol tells you what to do with whatever fills each slot. If $a \star b = 2a - b^2$, then $5 \star 3$ is $10 - 9 = 1$. Order matters, and parentheses are worked from the inside out.

          Watch what the slot holds. Given $g(x + 4) = 3x$, you find $g(6)$ by making $x + 4$ equal to 6. Then $x = 2$, and the value is 6.
      - title: Write out a sequence until it shows a pattern
        text: |
          A sequence may define each term $a_n$ from earlier ones, such as $a_{n-1}$, the term just before. If a question asks about a distant term or a long sum, expect a cycle or a cancellation.

          Let $a_1 = 2$ and $a_n = 7 - a_{n-1}$. The terms are 2, 5, 2, 5, and so on. The first 21 terms are 10 complete pairs and one more 2, so their sum is $10 \times 7 + 2 = 72$.
    problems:
      - id: nested-operation
        title: A made-up operation used twice
        skill: 4
        variants:
          - {p: 3, q: 2, r: 5}
          - {p: 4, q: 3, r: 7}
          - {p: -2, q: 4, r: 6}
        let:
          inner: q^2 - q * r
          w: p^2 - p * q
        prompt: |
          For all numbers $a$ and $b$, the operation $\diamond$ is defined by $a \diamond b = a^2 - ab$. What is the value of $@{par(p)} \diamond (@{q} \diamond @{r})$?
        number:
          answer: p^2 - p * inner
          slips:
            - value: w^2 - w * r
              why: That works from left to right and ignores the parentheses.
            - value: p^2 + p * inner
              why: That loses the minus sign of the inner result, $@{inner}$.
        verify: 'op(a, b) = a * (a - b); answer == op(p, op(q, r))'
        steps:
          - title: Work inside the parentheses
            text: |
              For the inner operation, $a$ is @{q} and $b$ is @{r}.
              $$@{q}^2 - (@{q})(@{r}) = @{inner}$$
          - title: Fill the slots again
            text: |
              That result stands to the right of the outer symbol, so it is the new $b$. The new $a$ is $@{p}$.
          - title: Apply the definition once more
            text: |
              Keep the negative value in parentheses.
              $$@{p}^2 - (@{p})(@{inner}) = @{p^2 - p * inner}$$
        takeaway: Treat an unfamiliar symbol as a recipe with slots, and work from the inside out.
      - id: four-interest-plans
        title: Growth factors for four accounts
        skill: 3
        variants:
          - {r: 8, t: 3}
          - {r: 12, t: 5}
        prompt: |
          Four accounts each pay interest at an annual rate of @{r}%. Match each way of paying to the factor by which it multiplies a deposit in @{t} years.
        match:
          - left: Simple interest
            right: $@{1 + r * t / 100}$
            why: It adds @{r}% of the original deposit @{t} times, which is @{r * t}% in all.
          - left: Compounded annually
            right: $@{1 + r / 100}^@{t}$
            why: The full @{r}% is applied once in each of @{t} years.
          - left: Compounded twice a year
            right: $@{1 + r / 200}^@{2 * t}$
            why: Half the rate is applied in each of @{2 * t} half years.
          - left: Compounded quarterly
            right: $@{1 + r / 400}^@{4 * t}$
            why: A quarter of the rate is applied in each of @{4 * t} quarters.
        steps:
          - title: Separate adding from multiplying
            text: |
              Simple interest is always figured on the deposit alone, so no power appears: $1 + @{t} \times @{r / 100} = @{1 + r * t / 100}$.
          - title: Find the rate for one period
            text: |
              The annual @{r}% is shared among the periods of a year. That is @{r / 2}% for a half year and @{r / 4}% for a quarter.
          - title: Count the periods
            text: |
              Each period multiplies the balance once. In @{t} years there are @{2 * t} half years or @{4 * t} quarters, and these are the exponents.
        takeaway: More frequent compounding divides the rate and multiplies the number of periods by the same number.
      - id: function-of-an-expression
        title: A function defined through its input
        skill: 4
        variants:
          - {a: 2, b: -3, c: 2, k: 7}
          - {a: 3, b: 4, c: 5, k: -5}
          - {a: 4, b: -1, c: 6, k: 11}
        let:
          t: (k - b) / a
        prompt: |
          The function $f$ satisfies $f(@{poly([a, b])}) = x^2 - @{c}x$ for all numbers $x$. What is the value of $f(@{k})$?
        number:
          answer: t^2 - c * t
          slips:
            - value: k^2 - c * k
              why: That sets $x = @{k}$, which gives $f(@{a * k + b})$.
            - value: t
              why: That is the value of $x$ that produces the input. It still has to go into the right side.
        verify: 'u = root(g(x) = a * x + b - k, -20, 20); near(answer, u * (u - c))'
        steps:
          - title: Identify the input
            text: |
              The input of $f$ is the whole expression $@{poly([a, b])}$. That expression, and not $x$, must equal $@{k}$.
          - title: Find the x that produces it
            text: |
              Solve $@{poly([a, b])} = @{k}$.
              $$x = \frac{@{k} @{signed(-b)}}{@{a}} = @{t}$$
          - title: Evaluate the right side there
            text: |
              The rule holds for every $x$, including this one.
              $$@{t}^2 - @{c}(@{t}) = @{t^2 - c * t}$$
        takeaway: When a function's input is an expression, solve for the variable that gives the input you want.
      - id: principal-from-the-gap
        title: A deposit found from extra interest
        skill: 3
        kind: chain
        variants:
          - {r: 8, D: 12}
          - {r: 10, D: 16}
          - {r: 4, D: 5}
        let:
          h: r / 200
        prompt: |
          Equal amounts are deposited in two accounts. One pays @{r}% simple annual interest. The other pays an annual rate of @{r}%, compounded every six months. After one year, with no other deposits or withdrawals, the balances differ by \$@{D}. How much was deposited in each account?
        choice:
          show: '@{money(it, 0)}'
          right: {value: D / h^2}
          wrong:
            - value: D / (2 * h)^2
              why: That takes the interest on the interest to be @{r}% of @{r}% of the deposit. The rate for six months is @{r / 2}%.
            - value: D / h
              why: That is the interest for the first six months, on which the extra \$@{D} is earned.
            - value: D / (2 * h)
              why: That treats \$@{D} as a whole year's interest instead of the gap between the accounts.
            - value: D / (2 * h^2)
              why: That lets the first interest payment earn a full year's @{r}%. It is in the account for only six months.
        verify: near(iterate(f(x) = x + x * r / 200, answer, 2) - answer * (1 + r / 100), D)
        steps:
          - title: Write the compound balance
            text: |
              There are two periods at @{r / 2}% each, so a deposit $P$ is multiplied by
              $$@{1 + h}^2 = @{(1 + h)^2}$$
          - title: Subtract the simple balance
            text: |
              Simple interest gives $@{1 + 2 * h}P$. The gap is the interest earned on the first period's interest.
              $$@{(1 + h)^2}P - @{1 + 2 * h}P = @{h^2}P$$
          - title: Match the gap to its dollar value
            text: |
              Since $@{h^2}P = @{D}$, the deposit in dollars is
              $$P = \frac{@{D}}{@{h^2}} = @{commas(D / h^2)}$$
        takeaway: Over two periods, compound interest beats simple interest by exactly the interest on the first payment.
      - id: same-finish-different-paths
        title: Two accounts that meet on one date
        skill: 3
        kind: chain
        variants:
          - {n: 12, t: 6, g: 44, key: b}
          - {n: 8, t: 16, g: 50, key: a}
          - {n: 18, t: 9, g: 96, key: b}
        let:
          F: 1 + g / 100
          X: F^(t / n)
          Y: 1 + g / 100 * t / n
        prompt: |
          Equal amounts are deposited in accounts X and Y on the same day and left there. X pays a fixed rate compounded annually, and Y pays a fixed rate of simple interest. After @{n} years, each balance is @{g}% greater than the deposit. Compare the quantities.

          **Quantity A:** The balance of X after @{t} years

          **Quantity B:** The balance of Y after @{t} years
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Compounding wins when the rates are equal, but X has the lower rate. It lags behind and only catches up in year @{n}.
            - id: b
              text: Quantity B is greater
              why: Y has the higher rate and leads at first, but X draws level in year @{n} and grows faster from then on.
            - id: equal
              text: The two quantities are equal
              why: The balances match at the start and after @{n} years, but one grows by equal amounts and the other by equal factors.
            - id: unknown
              text: The relationship cannot be determined
              why: The rates are not stated, but the growth over @{n} years fixes both, and the deposit cancels.
        verify: 'r = root(f(x) = (1 + x)^n - 1 - g / 100, 0, 1); d = iterate(c(x) = x * (1 + r), 100, t) - iterate(s(x) = x + g / n, 100, t); answer == ["b", "equal", "a"][sign(d) + 2]'
        steps:
          - title: Split the time into equal stretches
            text: |
              There is no need for the yearly rates. Think of @{max(n, t)} years as two stretches of @{min(n, t)} years, and let each deposit be \$100.
          - title: Grow X by equal factors
            text: |
              Compound interest multiplies by the same factor in each stretch. @{t < n ? "The two factors multiply to" : "That factor is"} @{F}, and
              $$@{min(X, F)} \times @{min(X, F)} = @{max(X, F)}$$
              So after @{t} years X holds @{money(100 * X, 0)}.
          - title: Grow Y by equal amounts
            text: |
              Simple interest adds the same amount in each stretch, here @{money(g * min(n, t) / n, 0)}. After @{t} years Y holds @{money(100 * Y, 0)}, so Quantity @{key == "a" ? "A" : "B"} is greater.
        takeaway: If compound and simple growth reach the same balance on some date, simple leads before it and compound leads after it.
      - id: sum-of-a-cycling-sequence
        title: A long sum from a two-term rule
        skill: 4
        kind: chain
        variants:
          - {p: 3, q: 8, N: 100}
          - {p: 4, q: 11, N: 82}
          - {p: 7, q: 2, N: 124}
        let:
          d: q - p
        prompt: |
          In an infinite sequence, $a_1 = @{p}$ and $a_2 = @{q}$. Every term after the first is equal to the sum of the term just before it and the term just after it. What is the sum of the first @{N} terms?
        choice:
          show: '$@{it}$'
          right: {value: 2 * q - p}
          wrong:
            - value: '0'
              why: Each complete cycle adds to 0, but @{N} is not a multiple of 6.
            - value: -p
              why: That is the @{ordinal(N)} term itself, not the sum of the terms.
            - value: 2 * q
              why: That adds only three leftover terms. Dividing @{N} by 6 leaves four.
            - value: d
              why: That adds five leftover terms. Dividing @{N} by 6 leaves four.
        verify: 'state = iterate(f(v) = [v[2], v[2] - v[1], v[3] + v[1]], [p, q, 0], N); answer == state[3]'
        steps:
          - title: Turn the rule into a way to get the next term
            text: |
              The rule says $a_n = a_{n-1} + a_{n+1}$. Solve it for the latest term.
              $$a_{n+1} = a_n - a_{n-1}$$
          - title: List terms until the opening pair returns
            text: |
              $$@{[p, q, d, -p, -q, -d, p, q]}$$
              Two neighboring terms fix all that follow, so the sequence repeats every 6 terms.
          - title: Add one complete cycle
            text: |
              The last three terms of a cycle are the opposites of the first three, so every cycle adds to 0.
          - title: Add the terms that are left over
            text: |
              Since $@{N} = 6 \times @{(N - 4) / 6} + 4$, only four terms remain, and they match the first four.
              $$@{p} + @{q} @{signed(d)} - @{p} = @{2 * q - p}$$
        takeaway: For a long sum, find the cycle, add the complete cycles, and then add the leftover terms.
  - id: coordinate-plane
    title: Lines and Curves in the Plane
    cards:
      - title: Slope, midpoint and distance
        text: |
          From $(1, 2)$ to $(5, 5)$ the run is 4 and the rise is 3. The **slope** is rise over run, $\tfrac34$. The **distance** is $\sqrt{4^2 + 3^2} = 5$. The **midpoint** averages the coordinates, giving $(3, 3.5)$.

          The line $y = mx + b$ has slope $m$ and $y$-intercept $b$. Its $x$-intercept is where $y = 0$. Parallel lines have equal slopes, and perpendicular lines have slopes whose product is $-1$.
      - title: Parabolas and circles
        text: |
          The parabola $y = a(x - r)(x - s)$ crosses the $x$-axis at $r$ and $s$. It is symmetric, so its vertex lies midway between them. For $y = (x - 1)(x - 5)$, the vertex has $x = 3$ and $y = -4$.

          The circle with center $(h, k)$ and radius $r$ is
          $$(x - h)^2 + (y - k)^2 = r^2$$
          A circle is **tangent** to a line when it just touches it. The radius then equals the distance from the center to that line.
      - title: Moving a graph
        text: |
          A change **outside** the function acts on heights as you would expect. The graph of $f(x) + 2$ is 2 higher, and $-f(x)$ is flipped over the $x$-axis.

          A change **inside** acts on $x$ in reverse. The graph of $f(x - 2)$ is 2 to the **right**, because $x$ must be 2 larger to give the old input. The graph of $f(-x)$ is flipped over the $y$-axis.
        figures:
          - alt: A dashed parabola with its vertex at the origin, and the same parabola moved 2 to the right.
            plot: |
              x -3..5 "x" step=1
              y -1..5 "y" step=1
              axes height=140
              fn x^2 "f(x)" dashed
              fn (x-2)^2 "f(x − 2)"
    problems:
      - id: where-a-point-goes
        title: One point on four new graphs
        skill: 6
        variants:
          - {p: 2, q: 7, k: 3}
          - {p: 5, q: 1, k: 4}
        prompt: |
          The point $(@{p}, @{q})$ is on the graph of $y = f(x)$. Match each equation to the point that must be on its graph.
        match:
          - left: $y = f(x + @{k})$
            right: $(@{p - k}, @{q})$
            why: The input is @{p} when $x = @{p - k}$, so the point moves left.
          - left: $y = f(x - @{k})$
            right: $(@{p + k}, @{q})$
            why: The input is @{p} when $x = @{p + k}$, so the point moves right.
          - left: $y = f(-x) + @{k}$
            right: $(@{-p}, @{q + k})$
            why: The input is @{p} when $x = @{-p}$, and @{k} is then added to the output.
          - left: $y = @{k} - f(x)$
            right: $(@{p}, @{k - q})$
            why: The input is unchanged, and the output @{q} is subtracted from @{k}.
        steps:
          - title: State the one value that is known
            text: |
              All we know is that $f(@{p}) = @{q}$. In each equation, $x$ must be chosen to make the input @{p}.
          - title: Solve for x in each input
            text: |
              The input $x + @{k}$ needs $x = @{p - k}$, the input $x - @{k}$ needs $x = @{p + k}$, and the input $-x$ needs $x = @{-p}$.
          - title: Apply whatever is outside the function
            text: |
              The function then returns @{q}. Two equations leave that alone, one gives $@{q} + @{k} = @{q + k}$, and one gives $@{k} - @{q} = @{k - q}$.
        takeaway: Changes inside a function are undone to find the new x, and changes outside are applied to y.
      - id: equation-of-a-v
        title: The equation of a V-shaped graph
        skill: 6
        variants:
          - {h: 2, k: 3}
          - {h: -1, k: 4}
          - {h: -3, k: 2}
        prompt: |
          Which of the following is an equation of the graph shown?
        figures:
          - alt: An upside-down V with its peak at (@{h}, @{k}). It crosses the x-axis at @{h - k} and @{h + k}.
            plot: |
              x -6..6 "x" step=1
              y -3..5 "y" step=1
              axes equal
              fn @{k} - abs(x - (@{h}))
        choice:
          show: '$y = @{it[1] < 0 ? "-" : ""}|x @{signed(-it[2])}| @{signed(it[3])}$'
          right: {value: '[-1, h, k]'}
          wrong:
            - value: '[-1, -h, k]'
              why: That shifts the wrong way. The expression in the bars must be zero at the peak, where $x = @{h}$.
            - value: '[1, h, k]'
              why: That has the right corner but opens upward, so it never reaches the $x$-axis.
            - value: '[1, h, -k]'
              why: That has the same $x$-intercepts, but it is the mirror image in the $x$-axis.
            - value: '[-1, k, h]'
              why: That swaps the coordinates of the peak.
        verify: 'f(x) = answer[1] * abs(x - answer[2]) + answer[3]; f(h - k) == 0 and f(h + k) == 0 and f(h) == k'
        steps:
          - title: Start from the basic shape
            text: |
              The graph of $y = |x|$ is a V with slopes of 1 and $-1$. This one opens downward, so start from $y = -|x|$.
          - title: Move the corner sideways
            text: |
              The corner is where the expression in the bars is zero. It is at $x = @{h}$, so the bars hold $x @{signed(-h)}$.
          - title: Move the corner up and check a point
            text: |
              The peak has height @{k}, so add @{k}.
              $$y = -|x @{signed(-h)}| + @{k}$$
              At $x = @{h + k}$ this gives 0, as the graph does.
        takeaway: Read the reflection from the way a graph opens, and the shifts from its corner or vertex.
      - id: equally-far-on-the-axis
        title: A point equally far from two others
        skill: 5
        kind: chain
        variants:
          - {a: 1, b: 2, c: 7, d: 6}
          - {a: -2, b: 1, c: 6, d: 5}
          - {a: 7, b: 2, c: -1, d: 6}
        let:
          top: c^2 + d^2 - a^2 - b^2
          t: top / (2 * (d - b))
        prompt: |
          In the $xy$-plane, the point $(0, t)$ is the same distance from $(@{a}, @{b})$ as from $(@{c}, @{d})$. What is the value of $t$?
        number:
          answer: t
          slips:
            - value: (b + d) / 2
              why: That is the height of the midpoint, which is equally far from both points but is not on the $y$-axis.
            - value: -t
              why: That loses a sign while collecting the terms in $t$.
        verify: near(hypot(a, b - answer), hypot(c, d - answer))
        steps:
          - title: Set the squared distances equal
            text: |
              Equal distances have equal squares, so no roots are needed. Each is the run squared plus the rise squared.
              $$@{a^2} + (t - @{b})^2 = @{c^2} + (t - @{d})^2$$
          - title: Expand and cancel
            text: |
              Both sides contain $t^2$, which drops out and leaves a linear equation.
              $$@{a^2 + b^2} - @{2 * b}t = @{c^2 + d^2} - @{2 * d}t$$
          - title: Solve for the height
            text: |
              Add $@{2 * d}t$ to both sides and subtract @{a^2 + b^2}.
              $$t = \frac{@{top}}{@{2 * (d - b)}} = @{t}$$
        takeaway: Work with squared distances, and the squared unknown often cancels.
      - id: parabola-from-intercepts
        title: The top of a parabola
        skill: 6
        kind: chain
        variants:
          - {r: -1, s: 5, c: 10}
          - {r: -2, s: 6, c: 6}
          - {r: -7, s: 1, c: 21}
        let:
          a: c / (r * s)
          h: (r + s) / 2
          w: (s - r) / 2
        prompt: |
          In the $xy$-plane, the graph of a quadratic function passes through $(@{r}, 0)$, $(@{s}, 0)$ and $(0, @{c})$. What is the greatest value of the function?
        choice:
          show: '$@{it}$'
          right: {value: -a * w^2}
          wrong:
            - value: w^2
              why: That takes the leading coefficient to be $-1$, which would put the $y$-intercept at @{-r * s}.
            - value: c
              why: That is the highest of the three given points, but the vertex is not on the $y$-axis.
            - value: h
              why: That is the $x$-coordinate of the vertex. The value of the function is its $y$-coordinate.
            - value: c + h^2
              why: That climbs from the $y$-intercept by $@{h}^2$, without scaling the climb by the leading coefficient.
        verify: 'co = inv([[r^2, r], [s^2, s]]) * [-c, -c]; f(x) = co[1] * x^2 + co[2] * x + c; near(answer, f(argmax(f, r, s)))'
        steps:
          - title: Build the function from its zeros
            text: |
              Each $x$-intercept gives a factor, and a constant $a$ sets the vertical scale.
              $$y = a@{factor(r)}@{factor(s)}$$
          - title: Use the third point to find the scale
            text: |
              At $x = 0$ the two factors multiply to $@{r * s}$, and $y$ must be @{c}.
              $$a = \frac{@{c}}{@{r * s}} = @{a}$$
          - title: Evaluate midway between the zeros
            text: |
              The parabola opens downward, so it peaks on its line of symmetry, $x = @{h}$.
              $$y = (@{a})(@{w})(@{-w}) = @{-a * w^2}$$
        takeaway: Two zeros fix where a parabola's vertex lies, and a third point fixes how high it is.
      - id: tangent-circle-chord
        title: A circle that touches one axis
        skill: 6
        kind: chain
        variants:
          - {p: 2, q: 8}
          - {p: 1, q: 25}
          - {p: 9, q: 25}
        let:
          h: (p + q) / 2
          w: (q - p) / 2
          k: sqrt(p * q)
        prompt: |
          A circle in the $xy$-plane is tangent to the $y$-axis and crosses the $x$-axis at $(@{p}, 0)$ and $(@{q}, 0)$. Its center is above the $x$-axis. What is the $y$-coordinate of its center?
        number:
          answer: sqrt(h^2 - w^2)
          slips:
            - value: h
              why: That is the radius. A center at that height would make the circle just touch the $x$-axis as well.
            - value: w
              why: That is half the distance between the intercepts, the horizontal leg of the right triangle.
        verify: 'cx = root(f(x) = hypot(x - p, answer) - x, 0, 500); near(hypot(cx - q, answer), cx)'
        steps:
          - title: Locate the center from left to right
            text: |
              The center is equally far from the two intercepts, so it lies above their midpoint.
              $$x = \frac{@{p} + @{q}}{2} = @{h}$$
          - title: Use the tangent to get the radius
            text: |
              The circle just touches the $y$-axis, so its radius is the center's distance from that axis, @{h}.
          - title: Put an intercept on the circle
            text: |
              From the center $(@{h}, k)$ to $(@{q}, 0)$, the run is @{w} and the distance is one radius.
              $$k^2 = @{h}^2 - @{w}^2 = @{p * q}$$
              The center is above the axis, so $k = @{k}$.
        takeaway: A circle's center lies over the midpoint of any horizontal chord, one radius away from any tangent line.
      - id: slope-with-a-moving-intercept
        title: A slope known only by its limits
        skill: 5
        kind: chain
        variants:
          - {p: 2, q: 6, t: 5, B: -2, key: a}
          - {p: 1, q: 12, t: 5, B: -2, key: unknown}
          - {p: 3, q: -8, t: 7, B: 2, key: b}
        let:
          m: -q / (t - p)
        prompt: |
          In the $xy$-plane, line $k$ passes through the point $(@{p}, @{q})$, and its $x$-intercept is greater than @{t}. Compare the quantities.

          **Quantity A:** The slope of line $k$

          **Quantity B:** $@{B}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: 'That @{key == "b" ? "assumes that a greater intercept means a greater slope" : "tests only distant intercepts"}. An intercept of @{t + 1} gives a slope of $@{frac(-q, t + 1 - p)}$, which is less than $@{B}$.'
            - id: b
              text: Quantity B is greater
              why: A flatter falling line has a greater slope, since it is nearer to zero. An intercept of @{p + abs(q)} gives a slope of $-1$.
            - id: equal
              text: The two quantities are equal
              why: That fixes the intercept at one value. It can be any number above @{t}, and the slope changes with it.
            - id: unknown
              text: The relationship cannot be determined
              why: The slope is not fixed, but it is always strictly between $@{min(m, 0)}$ and $@{max(m, 0)}$, which settles the comparison.
        verify: 's = map([0.01, 1, 3, 20, 900], f(x) = sign((0 - q) / (t + x - p) - B)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Find the slope in the boundary case
            text: |
              If the intercept were exactly @{t}, the line would pass through $(@{t}, 0)$.
              $$\frac{0 - @{par(q)}}{@{t} - @{p}} = @{m}$$
          - title: Slide the intercept to the right
            text: |
              The vertical change stays the same while the run grows. The line flattens, so its slope moves from $@{m}$ toward 0 without reaching it.
            figures:
              - alt: Two lines from (@{p}, @{q}). The dashed one meets the x-axis at @{t}, and the flatter solid one meets it at 13.
                plot: |
                  x 0..14 "x" step=2
                  y @{min(q, 0) - 2}..@{max(q, 0) + 2} "y" step=2
                  axes height=140
                  line @{p},@{q} @{t},0 dashed gray
                  line @{p},@{q} 13,0 "k"
                  point @{p},@{q}
          - title: Compare the whole range with Quantity B
            text: |
              The slope can be any number strictly between $@{min(m, 0)}$ and $@{max(m, 0)}$. @{key == "a" ? "All of these exceed Quantity B, so Quantity A is greater" : key == "b" ? "All of these are below Quantity B, so Quantity B is greater" : "Quantity B is inside that range, so the relationship cannot be determined"}.
        takeaway: For a line that can pivot, work out the boundary case and then see which way the slope moves.
