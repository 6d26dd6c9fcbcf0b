skills:
  - Count what a choice gives up, and leave sunk costs out
  - Decide how much to do by comparing marginal benefit and cost
  - Tell efficient, inefficient and unattainable outputs apart
  - Measure opportunity cost along a production frontier
  - Find who has an absolute and a comparative advantage
  - Find terms of trade that leave both sides better off
lessons:
  - id: costs-and-margins
    title: What a Choice Costs
    cards:
      - title: Cost is what you give up
        text: |
          Time and money are scarce, so every choice rules out others. Its **opportunity cost** is the value of the **best** alternative given up. That includes money you spend and income you miss.

          A \$10 movie that replaces a \$30 babysitting job costs you \$40.

          Leave out anything that is the same whichever way you choose. In particular, a **sunk cost** is already paid and cannot be recovered, so it should not sway the decision.
      - title: Decide one step at a time
        text: |
          The **marginal benefit** of one more unit is the rise in total benefit, and its **marginal cost** is the rise in total cost. When benefits shrink or costs grow with each unit, keep going while the marginal benefit exceeds the marginal cost.

          Suppose that three ads add \$90, \$50 and \$20 to your earnings, and cost \$40 each. Buy two. All three together would more than cover their cost, but the third loses \$20. The best **net benefit** is $50 + 10 = 60$ dollars.
    problems:
      - id: saturday-workshop
        title: The cost of a Saturday workshop
        skill: 1
        variants:
          - {f: 45, a: 110, b: 70, l: 12}
          - {f: 60, a: 80, b: 130, l: 15}
          - {f: 25, a: 95, b: 60, l: 10}
        let:
          m: max(a, b)
        prompt: |
          A Saturday workshop charges \$@{f}. Otherwise, Noor would either earn \$@{a} at a store or earn \$@{b} tutoring, and she likes the two jobs equally. She buys a \$@{l} lunch whatever she does. What is her full opportunity cost of attending, counting both spending and lost income?
        choice:
          show: '\$@{it}'
          right: {value: f + m}
          wrong:
            - value: f + a + b
              why: That gives up both jobs, but she could have done only one of them.
            - value: f + m + l
              why: That includes lunch, which she pays for whether or not she attends.
            - value: f + l
              why: That is the cash she spends that day. It misses the lost pay, and includes a lunch she buys anyway.
        verify: answer == max(a - l, b - l) - (-f - l)
        steps:
          - title: Pick the single best alternative
            text: |
              She can work only one job, and would take the one that pays \$@{m}.
          - title: Keep only the spending that the choice causes
            text: |
              Skipping the workshop would save its \$@{f} fee, but would not save the price of lunch.
          - title: Add the fee and the lost pay
            text: |
              This is how much poorer attending leaves her.
              $$\$@{f} + \$@{m} = \$@{f + m}$$
        takeaway: Opportunity cost counts one alternative, the best, and only what differs between the two.
      - id: late-opening
        title: How late to stay open
        skill: 2
        variants:
          - {R: [120, 210, 270, 300, 310], c: 45, n: 3}
          - {R: [150, 260, 330, 380, 400], c: 75, n: 2}
          - {R: [100, 180, 240, 280, 295], c: 30, n: 4}
        prompt: |
          A climbing gym can stay open up to 5 extra hours. Each one costs \$@{c} in all. How many extra hours give the most profit?

          | Extra hours | Total extra revenue |
          |---|---|
          | 1 | \$@{R[1]} |
          | 2 | \$@{R[2]} |
          | 3 | \$@{R[3]} |
          | 4 | \$@{R[4]} |
          | 5 | \$@{R[5]} |
        number:
          answer: n
          slips:
            - value: '5'
              why: Five hours bring the most revenue, and cover their total cost, but the fifth hour itself loses money.
            - value: '1'
              why: The first hour is the most profitable, but the second also adds more than it costs.
        verify: R[answer] - c * answer == max(R - c * [1, 2, 3, 4, 5])
        steps:
          - title: Turn the totals into what each hour adds
            text: |
              Subtract each total from the next. In dollars, the five hours add @{R[1]}, @{R[2] - R[1]}, @{R[3] - R[2]}, @{R[4] - R[3]} and @{R[5] - R[4]}.
          - title: Find the last hour that pays for itself
            text: |
              Hour @{n} adds \$@{R[n] - R[n - 1]}, which is more than its \$@{c} cost.
          - title: Test the hour after it
            text: |
              Hour @{n + 1} adds only \$@{R[n + 1] - R[n]}, so it would cut profit by \$@{c - R[n + 1] + R[n]}. The gym should stop at @{n} hours.
        takeaway: Judge each extra unit by what it adds, not by the totals so far.
      - id: unfinished-boat
        title: Whether to finish a boat
        skill: 1
        kind: chain
        variants:
          - {S: 900, F: 400, U: 250}
          - {S: 700, F: 350, U: 500}
          - {S: 800, F: 600, U: 150}
        prompt: |
          Eli has spent \$@{S} restoring a boat. He can sell it unfinished for \$@{U}, or pay a yard \$@{F} to finish it and then sell it. Above what selling price for the finished boat is finishing the better choice?
        number:
          answer: F + U
          unit: $
          slips:
            - value: S + F
              why: That tries to recover all his spending, but the first \$@{S} is gone either way.
            - value: F
              why: That covers the yard's bill, but finishing also gives up the sale of the unfinished boat.
            - value: S + F + U
              why: That counts the \$@{S} already spent, which neither choice can change.
        verify: answer - F - S == U - S
        steps:
          - title: Set aside what no choice can change
            text: |
              The \$@{S} is sunk. It comes off his result whether he finishes the boat or not.
          - title: List what finishing gives up from here
            text: |
              He pays the yard, and passes up the offer for the unfinished boat.
              $$\$@{F} + \$@{U} = \$@{F + U}$$
          - title: Check that the two choices tie at that price
            text: |
              Either way, he would end \$@{S - U} down on the whole project. Any higher price favors finishing, even if the project still loses money.
        takeaway: Continuing is right when it beats the best alternative from now on, whatever was spent before.
      - id: trail-net-benefit
        title: The best length for a trail
        skill: 2
        kind: chain
        variants:
          - {B: [90, 70, 50, 30], C: [20, 30, 40, 60], n: 3}
          - {B: [80, 60, 30, 20], C: [30, 40, 50, 60], n: 2}
          - {B: [90, 80, 70, 40], C: [10, 30, 50, 80], n: 3}
        let:
          G: B - C
          N: sum(G[1:n])
        prompt: |
          A town can build up to 4 miles of trail, in whole miles. The chart shows each mile's marginal benefit (MB) and marginal cost (MC). What is the greatest total **net** benefit it can get, in thousands of dollars?
        figures:
          - alt: In thousands of dollars, the four miles have marginal benefits of @{B[1]}, @{B[2]}, @{B[3]} and @{B[4]}, and marginal costs of @{C[1]}, @{C[2]}, @{C[3]} and @{C[4]}.
            plot: |
              categories "1st" "2nd" "3rd" "4th" title="Mile"
              y 0..100 "Thousands of dollars" step=20
              bars @{B[1]} @{B[2]} @{B[3]} @{B[4]} "MB" values
              bars @{C[1]} @{C[2]} @{C[3]} @{C[4]} "MC" values
        number:
          answer: N
          slips:
            - value: sum(G)
              why: That builds all 4 miles, including any that cost more than they are worth.
            - value: G[n]
              why: That is the gain on the last mile built. The earlier miles bring gains too.
            - value: sum(B[1:n])
              why: That is the total benefit of the best trail, before paying for it.
        verify: answer == max(cumsum(B) - cumsum(C))
        steps:
          - title: Compare the two bars for each mile
            text: |
              Benefit minus cost is $@{G[1]}$, $@{G[2]}$, $@{G[3]}$ and $@{G[4]}$ thousand dollars.
          - title: Decide where to stop
            text: |
              Mile @{n + 1} is the first to cost more than it is worth, so the town builds @{n} miles.
          - title: Total the miles that are built
            text: |
              Subtract their combined cost from their combined benefit.
              $$@{sum(B[1:n])} - @{sum(C[1:n])} = @{N}$$
        takeaway: Total net benefit is the sum of the gaps between marginal benefit and marginal cost.
      - id: pass-already-bought
        title: Skating with a discount card
        skill: 2
        kind: chain
        variants:
          - {V: [20, 15, 11, 7, 3], F: 18, p: 5, r: 13, n: 4}
          - {V: [24, 14, 9, 5, 2], F: 15, p: 6, r: 16, n: 3}
          - {V: [22, 16, 11, 8, 5], F: 20, p: 4, r: 14, n: 5}
        prompt: |
          Skating normally costs \$@{r} a visit. Mia has paid a nonrefundable \$@{F} for a card that cuts this to \$@{p} for a month. Net of her time, her first five visits are worth \$@{V[1]}, \$@{V[2]}, \$@{V[3]}, \$@{V[4]} and \$@{V[5]} to her, and any more are worth nothing. How many visits should she make?
        number:
          answer: n
          slips:
            - value: count(filter(V, f(v) = v > r))
              why: That compares each visit with the normal price, which she no longer pays.
            - value: countOf(f(k) = V[k] >= p + F / n, 1, 5)
              why: That adds a share of the card's price to each visit, but one more visit adds nothing to that price.
        verify: sum(V[1:answer]) - p * answer - F == max(cumsum(V) - p * [1, 2, 3, 4, 5] - F)
        steps:
          - title: Find what one more visit costs her now
            text: |
              The card is sunk and the normal price no longer applies. Each visit adds just \$@{p} to her spending.
          - title: Go down her values until they fall below that
            text: |
              Visit @{n} is worth \$@{V[n]}, so it gains her \$@{V[n] - p}. The next would be worth less than \$@{p}.
          - title: Check whether the card's price could change this
            text: |
              It lowers the net benefit of every plan by the same \$@{F}, so @{n} visits remains the best plan.
        takeaway: A fee already paid raises the average cost of an activity, but not its marginal cost.
  - id: production-frontiers
    title: Production Possibilities
    cards:
      - title: The edge of what is possible
        text: |
          A **production possibilities frontier** shows the most of one good that can be made for each amount of another.

          A point on it is **efficient**: more of one good means less of the other. A point inside is **inefficient**, because resources are idle or misused. A point outside is **unattainable**.

          More resources or better technology push the frontier out. Unemployment leaves the frontier where it is, and moves the economy inside it.
        figures:
          - alt: A frontier for tables and chairs bows outward. One point lies inside it, one on it and one outside it.
            plot: |
              x 0..12 "Chairs" bare
              y 0..10 "Tables" bare
              axes nogrid height=150
              param 8*cos(t), 8*sin(t) on=0..pi/2
              point 3,3 "Inefficient" below
              point 6.93,4 "Efficient" right
              point 8,8 "Unattainable" above
      - title: The slope is a cost
        text: |
          Along the frontier, the opportunity cost of one unit is
          $$\frac{\text{amount given up}}{\text{amount gained}}$$
          Giving up 6 tables for 24 chairs makes each chair cost 0.25 of a table. Going the other way, each table costs 4 chairs.

          A straight frontier has a constant cost. When resources differ, an efficient producer switches those with the lowest opportunity cost first. Later units then cost more, and the frontier **bows outward**.
    problems:
      - id: moves-on-the-map
        title: Four events in one economy
        skill: 3
        prompt: |
          The curve is an economy's production frontier today. Match each event to the move that it could explain.
        figures:
          - alt: Points K and L lie on a frontier for food and machines, with more food at L. J is inside it, with less of both goods than K. M is outside it, with more of both than L.
            plot: |
              x 0..11 "Food" bare
              y 0..10 "Machines" bare
              axes nogrid
              param 8*cos(t), 8*sin(t) on=0..pi/2
              point 2.5,4.5 "J" below
              point 4,6.93 "K" above-right
              point 6.93,4 "L" right
              point 8.8,7 "M" right
        match:
          - left: Jobless workers are hired
            right: From J to K
            why: Using idle resources brings more of both goods, with no new capacity.
          - left: Factory workers turn to farming
            right: From K to L
            why: Resources stay fully used, so extra food costs machines.
          - left: Technology improves
            right: From L to M
            why: A point beyond today's frontier can be made only after the frontier moves out.
          - left: A recession idles factories
            right: From K to J
            why: The resources still exist, but are no longer all in use.
        steps:
          - title: Place each point against the frontier
            text: |
              K and L are efficient, J is inefficient, and M is unattainable today.
          - title: Find the events that change how fully resources are used
            text: |
              Hiring the jobless carries the economy from inside to the frontier. A recession does the reverse.
          - title: Separate a new mix from new capacity
            text: |
              Moving workers between industries slides along the curve. Only better technology reaches a point beyond it.
        takeaway: Using resources more fully moves an economy toward its frontier, while growth moves the frontier itself.
      - id: cost-per-tractor
        title: The cost of more tractors
        skill: 4
        variants:
          - {a: 10, b: 20, A: 280, B: 230}
          - {a: 20, b: 30, A: 230, B: 140}
          - {a: 10, b: 30, A: 280, B: 140}
        prompt: |
          The table lists points on a region's production frontier. It raises its output from @{a} to @{b} tractors. On average, how many tons of grain does each **extra** tractor cost?

          | Tractors | Grain (tons) |
          |---|---|
          | 0 | 300 |
          | 10 | 280 |
          | 20 | 230 |
          | 30 | 140 |
          | 40 | 0 |
        number:
          answer: (A - B) / (b - a)
          unit: tons
          slips:
            - value: A - B
              why: That is the cost of all @{b - a} extra tractors together.
            - value: (300 - B) / b
              why: That averages over every tractor from zero, including the cheaper ones already being made.
        verify: near(ode(f(t, y) = -answer, a, A, b), B)
        steps:
          - title: Find the grain given up
            text: |
              Only the change between the two plans counts.
              $$@{A} - @{B} = @{A - B}\ \text{tons}$$
          - title: Share it among the tractors gained
            text: |
              The good whose cost is wanted goes underneath.
              $$\frac{@{A - B}}{@{b} - @{a}} = @{(A - B) / (b - a)}\ \text{tons}$$
          - title: Compare with the earliest tractors
            text: |
              The first ten cost only 2 tons each. These cost more, because they draw on resources better suited to farming.
        takeaway: The opportunity cost of a unit is the loss of the other good divided by the units gained.
      - id: rank-frontier-moves
        title: Where cloth is cheapest
        skill: 4
        prompt: |
          Each move along this frontier gains cloth. Order the moves by the opportunity cost of **one unit of cloth**, lowest first.
        figures:
          - alt: With rice across and cloth upward, the frontier joins V at (10, 0), R at (9, 4), T at (6, 8), W at (4, 9) and S at (0, 10).
            plot: |
              x 0..11 "Rice" step=1
              y 0..11 "Cloth" step=1
              axes height=210
              line 10,0 9,4 6,8 4,9 0,10
              point 10,0 "V" above-right
              point 9,4 "R" right
              point 6,8 "T" above-right
              point 4,9 "W" above
              point 0,10 "S" above-right
        order:
          - text: From V to R
            why: Four units of cloth cost 1 of rice, or 0.25 each.
          - text: From R to T
            why: Four units of cloth cost 3 of rice, or 0.75 each.
          - text: From T to W
            why: It gives up only 2 units of rice, but gains just 1 of cloth.
          - text: From W to S
            why: The last unit of cloth costs 4 of rice.
        verify: (10 - 9) / 4 < (9 - 6) / (8 - 4) and (9 - 6) / (8 - 4) < (6 - 4) / (9 - 8) and (6 - 4) / (9 - 8) < 4 / (10 - 9)
        steps:
          - title: Decide which change goes on top
            text: |
              Cloth is paid for in rice, so divide the distance moved left by the distance moved up.
          - title: Work out each ratio
            text: |
              Starting from V, the rice given up for each unit of cloth is
              $$\tfrac14, \quad \tfrac34, \quad \tfrac21, \quad \tfrac41$$
          - title: Check against the shape
            text: |
              The steepest piece gains the most cloth for its rice. So the good on the vertical axis is cheapest where the frontier is steepest.
        takeaway: On a bowed frontier, each good costs more at the margin as more of it is made.
      - id: bakery-new-oven
        title: A plan after a new mixer
        skill: 3
        kind: chain
        variants:
          - {c: 15, p: 30, key: full}
          - {c: 12, p: 28, key: slack}
          - {c: 20, p: 25, key: out}
          - {c: 10, p: 20, key: was}
        prompt: |
          A bakery has 60 hours of labor a week. A batch of pies takes 1 hour. A new mixer cuts the time for a batch of cakes from 4 hours to 2. How does this change the status of a plan for @{c} batches of cakes and @{p} of pies?
        choice:
          pick: key
          options:
            - id: full
              text: From unattainable to efficient
              why: That needs the plan to take exactly 60 hours with the new mixer.
            - id: slack
              text: From unattainable to inefficient
              why: That needs the plan to take over 60 hours before, and under 60 now.
            - id: out
              text: It is unattainable before and after
              why: That needs the plan to take over 60 hours even with the new mixer.
            - id: was
              text: From efficient to inefficient
              why: That needs the plan to take exactly 60 hours without the new mixer.
        verify: 'a = (60 - p) / 4; b = (60 - p) / 2; answer == (c > b ? "out" : (c == b ? "full" : (c > a ? "slack" : "was")))'
        steps:
          - title: Find the labor that the plan used to need
            text: |
              Each batch of cakes took 4 hours.
              $$4 \times @{c} + @{p} = @{4 * c + p}\ \text{hours}$$
          - title: Find the labor that it needs now
            text: |
              Only the cakes have become quicker.
              $$2 \times @{c} + @{p} = @{2 * c + p}\ \text{hours}$$
          - title: Hold each against the labor available
            text: |
              The frontier is where all 60 hours are used. The plan was @{4 * c + p > 60 ? "beyond" : "on"} the old frontier, and is @{2 * c + p > 60 ? "beyond" : (2 * c + p == 60 ? "on" : "inside")} the new one.
        takeaway: Whether a plan is efficient depends on the technology, so test it again when the frontier moves.
      - id: two-fields
        title: Planting two different fields
        skill: 4
        kind: chain
        variants:
          - {a: 40, b: 20, c: 20, d: 60, q: 45}
          - {a: 30, b: 30, c: 30, d: 60, q: 40}
          - {a: 50, b: 20, c: 20, d: 50, q: 60}
        let:
          k: d / c
        prompt: |
          A farm has two fields, whose straight frontiers are shown with their ends on the grid. It must grow @{q} tons of beans in all. What is the most corn that it can also grow?
        figures:
          - alt: The hill field can grow @{a} tons of beans or @{b} tons of corn. The river field can grow @{c} tons of beans or @{d} tons of corn.
            plot: |
              x 0..60 "Beans (tons)" step=10
              y 0..70 "Corn (tons)" step=10
              axes legend
              line 0,@{b} @{a},0 "Hill"
              line 0,@{d} @{c},0 "River" dashed
        number:
          answer: d - k * (q - a)
          unit: tons
          slips:
            - value: b - b / a * (q - c)
              why: That fills the river field with beans first, where they displace the most corn.
            - value: (b + d) * (1 - q / (a + c))
              why: That plants the same share of each field with beans, in place of using the cheaper field first.
        verify: near(answer, max(map((q - c):a, f(h) = b * (1 - h / a) + d * (1 - (q - h) / c))))
        steps:
          - title: Find what beans cost in each field
            text: |
              In tons of corn, a ton of beans displaces $@{b}/@{a} = @{b / a}$ on the hill, and $@{d}/@{c} = @{k}$ by the river.
          - title: Use the cheaper field as far as it goes
            text: |
              The whole hill gives @{a} tons of beans. The other @{q - a} tons must come from the river field.
          - title: See what corn is left
            text: |
              Only the river field still grows any.
              $$@{d} - @{k} \times @{q - a} = @{d - k * (q - a)}\ \text{tons}$$
        takeaway: To stay on the frontier, expand a good with the resource that gives up least for it.
  - id: gains-from-trade
    title: The Gains from Trade
    cards:
      - title: Two kinds of advantage
        text: |
          An **absolute advantage** means making more with the same resources. A **comparative advantage** means having the lower opportunity cost, and it decides who should specialize in what.

          In a day, Ana makes 8 hats or 16 scarves, and Bo makes 2 hats or 10 scarves. Ana is faster at both. A hat costs her 2 scarves and costs Bo 5, so she has the comparative advantage in hats, and he has it in scarves.

          If data give the **hours for one unit**, a good's cost is its own hours over the other good's hours.
      - title: A price that suits both
        text: |
          The **terms of trade** are the price of one good in units of the other. The seller gains if the price is above her own opportunity cost. The buyer gains if it is below his.

          Ana and Bo both gain when a hat trades for between 2 and 5 scarves. At 3 scarves, Ana gets 1 more than the hat cost her, and Bo pays 2 fewer than making it would cost him. Each can then consume beyond their own frontier.
    problems:
      - id: who-has-which-edge
        title: Two workers in a bike shop
        skill: 5
        variants:
          - {a: 12, b: 6, c: 4, d: 4, key: both}
          - {a: 10, b: 20, c: 8, d: 4, key: absolute}
          - {a: 6, b: 3, c: 8, d: 16, key: comparative}
          - {a: 4, b: 8, c: 10, d: 15, key: neither}
        prompt: |
          The table shows how many wheels **or** brakes each worker can repair in a day, at steady rates. What advantage does Ravi have in **wheels**?

          | Worker | Wheels | Brakes |
          |---|---|---|
          | Ravi | @{a} | @{b} |
          | Tess | @{c} | @{d} |
        choice:
          pick: key
          options:
            - id: both
              text: Both absolute and comparative
              why: That needs him to repair more wheels a day than Tess, and also give up fewer brakes for each.
            - id: absolute
              text: Absolute, but not comparative
              why: That needs him to repair more wheels a day than Tess, while giving up more brakes for each.
            - id: comparative
              text: Comparative, but not absolute
              why: That needs him to repair fewer wheels a day than Tess, while giving up fewer brakes for each.
            - id: neither
              text: Neither kind of advantage
              why: That needs him to repair fewer wheels a day than Tess, and also give up more brakes for each.
        verify: 'answer == (a / c > b / d ? (a > c ? "both" : "comparative") : (a > c ? "absolute" : "neither"))'
        steps:
          - title: Compare their outputs for a day
            text: |
              Ravi repairs @{a} wheels to Tess's @{c}, so @{a > c ? "he" : "she"} has the absolute advantage.
          - title: Find what a wheel costs each of them
            text: |
              Measured in brakes, it costs Ravi $@{b}/@{a} = @{b / a}$ and Tess $@{d}/@{c} = @{d / c}$.
          - title: Look for the smaller sacrifice
            text: |
              @{b / a < d / c ? "Ravi" : "Tess"} gives up fewer brakes for a wheel, and so has the comparative advantage.
        takeaway: Absolute advantage compares outputs, and comparative advantage compares what is given up.
      - id: acceptable-terms
        title: A price for coffee
        skill: 6
        variants:
          - {a: 10, b: 20, c: 6, d: 30, t: 4, lo: 1.5, hi: 6}
          - {a: 20, b: 60, c: 5, d: 40, t: 5, lo: 2, hi: 10}
          - {a: 12, b: 18, c: 8, d: 24, t: 2, lo: 1, hi: 4}
        prompt: |
          With the same resources, and constant costs, Arden can grow @{a} tons of coffee or @{b} of wheat. Belmar can grow @{c} tons of coffee or @{d} of wheat. At which price, in tons of wheat for a ton of coffee, would **both** gain from trade?
        choice:
          show: '@{it}'
          right: {value: t}
          wrong:
            - value: lo
              why: That is below both countries' cost of coffee, so neither would sell it.
            - value: hi
              why: That is above both countries' cost of coffee, so neither would buy it.
            - value: 1 / t
              why: That would work as the coffee paid for a ton of wheat. The price wanted is the other way up.
        verify: a * answer > b and d / answer > c
        steps:
          - title: Find each country's own cost of coffee
            text: |
              In tons of wheat, it is $@{b}/@{a} = @{b / a}$ in Arden and $@{d}/@{c} = @{d / c}$ in Belmar.
          - title: Decide who sells
            text: |
              Coffee is cheaper to grow in Arden, which will sell it for anything above @{b / a} tons of wheat.
          - title: Add the buyer's limit
            text: |
              Belmar gains only below its own cost of @{d / c}. The price of @{t} lies between the two.
        takeaway: Both sides gain only at a price between their opportunity costs.
      - id: who-switches-first
        title: Moving carpenters to shelves
        skill: 5
        kind: chain
        prompt: |
          Four carpenters are all making stools, but the shop now needs more and more shelves. The table gives the **hours needed for one item**. In what order should they switch, to lose the fewest stools for each shelf?

          | Carpenter | Shelf | Stool |
          |---|---|---|
          | Ada | 2 | 1 |
          | Ben | 6 | 4 |
          | Cy | 4 | 8 |
          | Dee | 3 | 3 |
        order:
          - text: Cy
            why: His 4 hours on a shelf would have made only half a stool.
          - text: Dee
            why: She takes equally long over both, so a shelf costs 1 stool.
          - text: Ben
            why: He is the slowest at shelves, but each costs only 1.5 stools.
          - text: Ada
            why: She is the fastest at shelves, but each takes the time of 2 stools.
        verify: (24 / 8) / (24 / 4) < (24 / 3) / (24 / 3) and 1 < (24 / 4) / (24 / 6) and (24 / 4) / (24 / 6) < 24 / (24 / 2)
        steps:
          - title: Ask what the time spent on a shelf could have made
            text: |
              The data are hours, so divide the hours for a shelf by the hours for a stool.
          - title: Work out each carpenter's cost
            text: |
              In stools, a shelf costs Ada $2/1 = 2$, Ben $6/4 = 1.5$, Cy $4/8 = 0.5$ and Dee $3/3 = 1$.
          - title: Switch the cheapest first
            text: |
              That gives Cy, Dee, Ben and Ada. Ada is best at both jobs, but her lead is greatest in stools.
        takeaway: The fastest worker at a task may be the last one who should do it.
      - id: beyond-the-frontier
        title: What an island gains from trade
        skill: 6
        kind: chain
        variants:
          - {F: 60, R: 30, k: 20, t: 2}
          - {F: 40, R: 60, k: 10, t: 4}
          - {F: 50, R: 20, k: 30, t: 1.5}
        let:
          s: F - k
          own: s * R / F
        prompt: |
          An island has the frontier shown, with its ends on the grid. It eats @{k} tons of fish, with or without trade. It now specializes in fish, and sells what it does not eat for @{t} tons of rice a ton. How much **more** rice can it eat than it could without trade?
        figures:
          - alt: A straight frontier runs from @{R} tons of rice with no fish to @{F} tons of fish with no rice.
            plot: |
              x 0..70 "Fish (tons)" step=10
              y 0..70 "Rice (tons)" step=10
              line 0,@{R} @{F},0
        number:
          answer: s * t - own
          unit: tons
          slips:
            - value: s * t
              why: That is all the rice it imports. Without trade, it would have grown some itself.
            - value: s * t - R
              why: That compares with growing only rice, which would leave it no fish to eat.
        verify: near(k / F + ((F - k) * t - answer) / R, 1)
        steps:
          - title: Find the rice it could have on its own
            text: |
              Each ton of fish not caught frees resources for $@{R}/@{F} = @{R / F}$ tons of rice.
              $$(@{F} - @{k}) \times @{R / F} = @{own}\ \text{tons}$$
          - title: Find the rice that its exports buy
            text: |
              It catches @{F} tons of fish, and has @{s} to sell.
              $$@{s} \times @{t} = @{s * t}\ \text{tons}$$
          - title: Compare the two diets
            text: |
              The fish eaten is the same, so the extra rice is the whole gain.
              $$@{s * t} - @{own} = @{s * t - own}\ \text{tons}$$
        takeaway: Measure the gain from trade against what the same resources could have made at home.
      - id: terms-with-shipping
        title: Trade with a shipping charge
        skill: 6
        kind: chain
        variants:
          - {a: 6, b: 3, c: 20, d: 4, t: 3}
          - {a: 12, b: 4, c: 40, d: 5, t: 5}
          - {a: 8, b: 2, c: 30, d: 3, t: 6}
        prompt: |
          In Norland, a bicycle takes @{a} hours of labor and a coat takes @{b}. In Sudland, a bicycle takes @{c} hours and a coat @{d}. The exporter of bicycles receives @{t} coats for each. The importer also pays for all shipping. At what shipping charge, in coats for each bicycle, does its gain fall to zero?
        number:
          answer: c / d - t
          unit: coats
          slips:
            - value: t - a / b
              why: That is Norland's gain on each bicycle, but Norland is the exporter.
            - value: c / d - a / b
              why: That is the two countries' combined gain, part of which goes to the exporter at this price.
        verify: a * d < c * b and near((t + answer) * d, c)
        steps:
          - title: Turn the hours into opportunity costs
            text: |
              The time for a bicycle would make $@{a}/@{b} = @{a / b}$ coats in Norland, and $@{c}/@{d} = @{c / d}$ in Sudland.
          - title: Identify the importer and its limit
            text: |
              Bicycles cost Sudland more, so it imports them, as long as one costs under @{c / d} coats delivered.
          - title: See what room the price leaves
            text: |
              Shipping can absorb only what the exporter does not take.
              $$@{c / d} - @{t} = @{c / d - t}$$
        takeaway: Shipping costs narrow the range of prices at which both sides gain.
