skills:
  - Find marginal product, and where it starts to fall
  - Move between total, average and marginal costs
  - Tell economic profit from accounting profit
  - Find a price taker's best output and its profit
  - Decide whether to operate, shut down or exit
  - Follow entry and exit to a long-run equilibrium
lessons:
  - id: production-and-cost
    title: Production and Cost
    cards:
      - title: Diminishing returns
        text: |
          In the **short run**, some input, such as the building, is fixed. A worker's **marginal product** is the extra output from adding that worker. **Diminishing returns** begin with the first worker who adds less than the one before.

          If 1, 2 and 3 workers make 5, 12 and 16 chairs, they add 5, 7 and 4. At a wage of \$140, the second worker's chairs cost $140/7 = 20$ dollars each in labor, and the third's cost \$35. So a falling marginal product means a rising marginal cost.
      - title: Totals, averages and margins
        text: |
          Total cost is **fixed cost**, paid even at zero output, plus **variable cost**. Dividing each by output gives the averages:
          $$ATC = AFC + AVC$$
          **Marginal cost** (MC) is the rise in total cost for each extra unit. It pulls an average down while below it, and up while above it. So it crosses both average total cost and average variable cost at their lowest points.
        figures:
          - alt: A rising marginal cost curve cuts the U-shaped average variable and average total cost curves at their lowest points.
            plot: |
              x 0..11 "Output" bare
              y 0..16 "Cost per unit" bare
              axes nogrid
              fn 8 - 2*x + 0.3*x^2 on=1..9.3 "MC" at=8.7
              fn 8 - x + 0.1*x^2 + 19.6/x on=2..10 "ATC" at=3
              fn 8 - x + 0.1*x^2 on=1..10 "AVC" at=9
    problems:
      - id: returns-start-to-fall
        title: Adding workers to a packing line
        skill: 1
        variants:
          - {T: [8, 20, 36, 46, 50, 48], n: 4}
          - {T: [10, 26, 38, 45, 47, 44], n: 3}
          - {T: [5, 14, 26, 42, 52, 51], n: 5}
        prompt: |
          The chart shows a packing line's total hourly output. Which worker is the **first** whose marginal product shows diminishing returns? Give that worker's number.
        figures:
          - alt: With one to six workers, total output is @{T[1]}, @{T[2]}, @{T[3]}, @{T[4]}, @{T[5]} and @{T[6]} boxes.
            plot: |
              categories "1" "2" "3" "4" "5" "6" title="Workers"
              y 0..60 "Boxes" step=10
              bars @{T[1]} @{T[2]} @{T[3]} @{T[4]} @{T[5]} @{T[6]} values
        number:
          answer: n
          slips:
            - value: '6'
              why: That is where total output falls. Returns diminish earlier, once its growth slows.
            - value: n - 1
              why: That worker adds the most. The fall comes with the next one.
        verify: 'M = diff(concat([0], T)); M[answer - 1] == max(M)'
        steps:
          - title: Find what each worker adds
            text: |
              The steps between the bars are $@{T[1]}$, $@{T[2] - T[1]}$, $@{T[3] - T[2]}$, $@{T[4] - T[3]}$, $@{T[5] - T[4]}$ and $@{T[6] - T[5]}$ boxes, starting from zero.
          - title: Find the first step that is smaller than the last
            text: |
              Worker @{n} adds @{T[n] - T[n - 1]} boxes, after worker @{n - 1} added @{T[n - 1] - T[n - 2]}. Output still rises, but the fixed line is getting crowded.
        takeaway: Diminishing returns begin when output grows more slowly, not when it falls.
      - id: four-unit-costs
        title: Four costs from one table
        skill: 2
        variants:
          - {F: 60, A: 140, B: 260}
          - {F: 100, A: 160, B: 280}
          - {F: 80, A: 170, B: 320}
        prompt: |
          Use this candle maker's costs to match each measure to its value.

          | Candles | Total cost |
          |---|---|
          | 0 | \$@{F} |
          | 10 | \$@{A} |
          | 20 | \$@{B} |
        match:
          - left: Average fixed cost of 20
            right: '\$@{F / 20}'
            why: The \$@{F} paid at zero output is spread over 20 candles.
          - left: Average variable cost of 20
            right: '\$@{(B - F) / 20}'
            why: Making them adds \$@{B - F} to the fixed cost.
          - left: Average total cost of 20
            right: '\$@{B / 20}'
            why: The whole \$@{B} is spread over 20 candles.
          - left: Marginal cost, from 10 to 20
            right: '\$@{(B - A) / 10}'
            why: Those 10 extra candles add \$@{B - A}.
        verify: near(20 * (F / 20 + (B - F) / 20), A + 10 * ((B - A) / 10))
        steps:
          - title: Separate the fixed cost from the variable
            text: |
              The cost of making nothing, \$@{F}, is fixed. At 20 candles, the other \$@{B - F} is variable.
          - title: Spread each over all the candles
            text: |
              In dollars, the first two add up to the third.
              $$\begin{aligned} AFC &= @{F}/20 = @{F / 20} \\ AVC &= @{B - F}/20 = @{(B - F) / 20} \\ ATC &= @{B}/20 = @{B / 20} \end{aligned}$$
          - title: Spread the last rise over only the extra candles
            text: |
              Marginal cost compares two rows.
              $$MC = \frac{@{B} - @{A}}{20 - 10} = @{(B - A) / 10}$$
        takeaway: An average divides a total by all the output, while marginal cost divides one change by another.
      - id: marginal-between-averages
        title: Which way the averages move
        skill: 2
        variants:
          - {M: 11, V: 9, F: 4, key: mixed}
          - {M: 16, V: 10, F: 3, key: up}
          - {M: 6, V: 8, F: 5, key: down}
        prompt: |
          At a firm's present output, marginal cost is \$@{M}, average variable cost (AVC) is \$@{V}, and average **fixed** cost is \$@{F}. What happens to AVC and to average total cost (ATC) if it makes slightly more?
        choice:
          pick: key
          options:
            - id: mixed
              text: AVC rises and ATC falls
              why: That needs marginal cost to lie between the two averages.
            - id: up
              text: AVC and ATC both rise
              why: That needs marginal cost to be above average total cost, which is \$@{V + F}.
            - id: down
              text: AVC and ATC both fall
              why: That needs marginal cost to be below even average variable cost.
            - id: never
              text: AVC falls while ATC rises
              why: Marginal cost cannot be below the lower average and above the higher one.
        verify: 'a = (100 * V + M) / 101; b = (100 * (V + F) + M) / 101; answer == (a < V ? "down" : (b > V + F ? "up" : "mixed"))'
        steps:
          - title: Find the average that is not given
            text: |
              Average total cost is $@{V} + @{F} = @{V + F}$ dollars.
          - title: Hold the next unit against average variable cost
            text: |
              It costs \$@{M}, which is @{M > V ? "more" : "less"} than \$@{V}, so it pulls that average @{M > V ? "up" : "down"}.
          - title: Hold it against average total cost
            text: |
              It costs @{M > V + F ? "more" : "less"} than \$@{V + F}, so it pulls that average @{M > V + F ? "up" : "down"}.
        takeaway: Each average cost moves toward the marginal cost.
      - id: cost-from-product
        title: The cost of another worker's loaves
        skill: 1
        kind: chain
        variants:
          - {w: 120, A: 300, B: 360, m: 1}
          - {w: 150, A: 450, B: 500, m: 1.5}
          - {w: 140, A: 360, B: 400, m: 0.5}
        let:
          D: B - A
        prompt: |
          A bakery makes @{A} loaves a day with three workers, and @{B} with four. Each worker costs \$@{w} a day, and each loaf uses \$@{fix(m, 2)} of ingredients. All other costs are fixed. What is the marginal cost of a loaf over this range?
        number:
          answer: w / D + m
          decimals: 2
          unit: $
          slips:
            - value: w / D
              why: That is the labor alone. Extra loaves need extra ingredients too.
            - value: 4 * w / B + m
              why: That is the average variable cost, which includes the more productive earlier workers.
        verify: near(3 * w + m * A + answer * (B - A), 4 * w + m * B)
        steps:
          - title: Find what the fourth worker adds
            text: |
              Her marginal product is $@{B} - @{A} = @{D}$ loaves.
          - title: Spread her pay over those loaves
            text: |
              The other three wages would be paid anyway. In dollars,
              $$\frac{@{w}}{@{D}} = @{fix(w / D, 2)}$$
          - title: Add the other cost that grows with output
            text: |
              Every extra loaf has its own ingredients.
              $$\$@{fix(w / D, 2)} + \$@{fix(m, 2)} = \$@{fix(w / D + m, 2)}$$
        takeaway: The labor in marginal cost is the wage divided by the marginal product.
      - id: marginal-from-averages
        title: Two reports from a workshop
        skill: 2
        kind: chain
        variants:
          - {n: 4, T: 50, V: 30, U: 34}
          - {n: 5, T: 70, V: 40, U: 45}
          - {n: 9, T: 45, V: 35, U: 38}
        let:
          C: (n + 1) * U - n * V
        prompt: |
          When a workshop makes @{n} stools, its average total cost is \$@{T} and its average fixed cost is \$@{T - V}. When it makes @{n + 1}, its average **variable** cost is \$@{U}. What is the marginal cost of that last stool?
        number:
          answer: C
          unit: $
          slips:
            - value: U - V
              why: That is the rise in the average. To lift the average of every stool, the last must cost far more.
            - value: (n + 1) * U + n * (T - V) - n * V
              why: That includes the fixed cost in the second total but not in the first.
        verify: near((n * T + answer - n * (T - V)) / (n + 1), U)
        steps:
          - title: Get the same kind of cost at both outputs
            text: |
              At @{n} stools, average variable cost is $@{T} - @{T - V} = @{V}$ dollars.
          - title: Turn the averages into totals
            text: |
              Each is multiplied by its own output.
              $$@{n} \times \$@{V} = \$@{n * V}$$
              $$@{n + 1} \times \$@{U} = \$@{(n + 1) * U}$$
          - title: Take the rise
            text: |
              Fixed cost does not change, so this is also the rise in total cost.
              $$\$@{(n + 1) * U} - \$@{n * V} = \$@{C}$$
        takeaway: To get a marginal cost from averages, go by way of the totals.
  - id: profit-of-a-price-taker
    title: Profit in a Competitive Market
    cards:
      - title: Two measures of profit
        text: |
          **Accounting profit** is revenue minus **explicit costs**, the bills that a firm pays. **Economic profit** also subtracts **implicit costs**: what the owner's time, money and property could have earned elsewhere.

          A stall takes in \$90,000 and pays bills of \$50,000, so its accounting profit is \$40,000. If its owner gave up a \$35,000 job, its economic profit is \$5,000. Zero economic profit means doing exactly as well as in the best alternative.
      - title: Produce until cost catches up with price
        text: |
          In **perfect competition**, many firms sell the same product, and each takes the market price as given. One more unit always adds that price to revenue. So a firm that operates expands until its rising marginal cost (MC) reaches the price.

          Its profit then depends on average total cost (ATC) at that output:
          $$\text{Profit} = (P - ATC) \times q$$
          If marginal cost reaches a \$9 price at 100 units, where ATC is \$7, the profit is \$200.
    problems:
      - id: owner-of-a-cafe
        title: A year of owning a café
        skill: 3
        variants:
          - {R: 240, E: 170, S: 55, K: 100, r: 5}
          - {R: 310, E: 250, S: 62, K: 150, r: 4}
          - {R: 200, E: 125, S: 48, K: 50, r: 6}
        let:
          I: K * r / 100
        prompt: |
          Rosa's café has yearly revenue of \$@{R},000 and explicit costs of \$@{E},000. To run it, she left a job paying \$@{S},000 a year. She also tied up \$@{K},000 of savings that had earned @{r}% a year, and could get that sum back by selling. What is her yearly economic profit, in thousands of dollars? Give a loss as negative.
        number:
          answer: R - E - S - I
          slips:
            - value: R - E
              why: That is her accounting profit, which ignores what her time and savings could earn.
            - value: R - E - S
              why: That counts her lost salary, but not the lost interest.
            - value: R - E - S - K
              why: That treats all of her savings as used up. She gives up only the interest on them.
        verify: near((K + R - E) - answer, K * (1 + r / 100) + S)
        steps:
          - title: Find what the books show
            text: |
              In thousands of dollars, accounting profit is $@{R} - @{E} = @{R - E}$.
          - title: Find what she could have earned instead
            text: |
              She gives up both the salary and the interest.
              $$@{S} + @{r / 100} \times @{K} = @{S + I}$$
          - title: Compare the two
            text: |
              The café leaves her @{R - E > S + I ? "better" : "worse"} off than that alternative.
              $$@{R - E} - @{S + I} = @{R - E - S - I}$$
        takeaway: The implicit cost of invested money is the return it would have earned, not the sum itself.
      - id: owning-the-building
        title: Rents rise around a bookstore
        skill: 3
        prompt: |
          A bookseller owns her building outright, and pays no rent. The rent that she could get by leasing it out rises by \$10,000 a year. Her sales and all her bills stay the same. What happens to the yearly profit from running the store?
        choice:
          right: Only economic profit falls
          wrong:
            - text: Only accounting profit falls
              why: Accounting profit records actual payments, and none has changed.
            - text: Both kinds of profit fall
              why: That would be true of a tenant, who has to pay the higher rent.
            - text: Neither kind of profit changes
              why: Using her own building is not free, since it rules out leasing it.
        steps:
          - title: Look for a change in money paid or received
            text: |
              Revenue and explicit costs are as before, so accounting profit is too.
          - title: Look for a change in what she gives up
            text: |
              Keeping the store now means passing up \$10,000 more in rent, which is an implicit cost.
          - title: Apply it to the measure that includes it
            text: |
              Economic profit falls by \$10,000. Closing has become more attractive, though her books look the same.
        takeaway: An owned input costs whatever it could earn in its best other use.
      - id: profit-from-curves
        title: A berry farm's cost curves
        skill: 4
        variants:
          - {s: 0.4, F: 80, P: 16, q: 40}
          - {s: 0.2, F: 240, P: 12, q: 60}
          - {s: 0.4, F: 160, P: 16, q: 40}
        let:
          A: s * q / 2 + F / q
          m: sqrt(2 * F * s)
        prompt: |
          A competitive berry farm sells at \$@{P} a crate. Its marginal cost (MC) and average total cost (ATC) are shown. What is its greatest possible profit? The points needed lie on the grid.
        figures:
          - alt: Marginal cost rises from the origin, and is @{P} dollars at @{q} crates. Average total cost is lowest at about @{fix(m, 1)} dollars, and is @{A} dollars at @{q} crates.
            plot: |
              x 0..70 "Crates" step=10
              y 0..20 "Dollars per crate" step=2
              axes height=200
              fn @{s}*x "MC" at=@{q + 6}
              fn @{s / 2}*x + @{F}/x on=4..70 "ATC" at=@{s == 0.2 ? 25 : 62}
        number:
          answer: (P - A) * q
          unit: $
          slips:
            - value: (P - m) * q
              why: That uses the lowest average cost, which applies at a smaller output than the one chosen.
            - value: (P - m) * m / s
              why: That stops where profit per crate is greatest, but later crates still add to the total.
            - value: P * q
              why: That is revenue, before any costs.
        verify: 'G(z) = P * z - F - s * z^2 / 2; near(answer, G(argmax(G, 0, 100)))'
        steps:
          - title: Use the marginal curve to choose the output
            text: |
              Each crate adds more than it costs until MC reaches \$@{P}, at @{q} crates.
          - title: Use the average curve to find the margin
            text: |
              At that output ATC is \$@{A}, so the average crate earns \$@{P - A}.
          - title: Earn that margin on every crate
            text: |
              This is the rectangle between the price and ATC.
              $$\$@{P - A} \times @{q} = \$@{(P - A) * q}$$
        takeaway: Marginal cost picks the output, and average total cost measures the profit there.
      - id: profit-from-table
        title: Loads of gravel
        skill: 4
        kind: chain
        variants:
          - {P: 70, n: 4}
          - {P: 50, n: 3}
          - {P: 35, n: 2}
        let:
          C: '[60, 90, 130, 190, 280]'
        prompt: |
          A quarry can sell any number of whole loads of gravel at \$@{P} each. Given these hourly costs, what is its best possible hourly profit? Give a loss as negative.

          | Loads | Total cost |
          |---|---|
          | 0 | \$40 |
          | 1 | \$60 |
          | 2 | \$90 |
          | 3 | \$130 |
          | 4 | \$190 |
          | 5 | \$280 |
        number:
          answer: P * n - C[n]
          unit: $
          slips:
            - value: P * n - C[n] + 40
              why: That leaves out the fixed cost, which does not affect the best output but does reduce profit.
            - value: P * (n + 1) - C[n + 1]
              why: That includes load @{n + 1}, which costs more to produce than it sells for.
        verify: answer == max(P * [0, 1, 2, 3, 4, 5] - [40, 60, 90, 130, 190, 280])
        steps:
          - title: Find what each load adds to cost
            text: |
              The five marginal costs are \$20, \$30, \$40, \$60 and \$90.
          - title: Keep the loads that cost less than they bring in
            text: |
              Load @{n} costs \$@{C[n] - C[n - 1]}, which is under the price. The next costs \$@{C[n + 1] - C[n]}, which is over it.
          - title: Subtract the total cost from the revenue
            text: |
              In dollars, the result beats the \$40 loss from producing nothing.
              $$@{n} \times @{P} - @{C[n]} = @{P * n - C[n]}$$
        takeaway: With rising marginal cost, make each unit that costs less than the price, then count all costs for the profit.
      - id: fee-and-unit-tax
        title: Two new charges on a firm
        skill: 4
        kind: chain
        variants:
          - {P: 50, c: 10, t: 6, F: 60}
          - {P: 64, c: 4, t: 10, F: 120}
          - {P: 44, c: 12, t: 4, F: 64}
        let:
          q: (P - c) / 2
          N: (P - c - t) / 2
        prompt: |
          A competitive oyster farm sells at \$@{P} a sack. At $q$ sacks a day, its marginal cost is $@{c} + 2q$ dollars. Its town now charges it a flat \$@{F} a day, plus \$@{t} a sack. The market price is unchanged, and the farm stays open. What is its best daily output?
        number:
          answer: N
          unit: sacks
          slips:
            - value: q
              why: That is the old output, but the charge on each sack raises marginal cost.
            - value: N - F / q / 2
              why: That also spreads the flat fee over the old output, but another sack adds nothing to that fee.
        verify: near(answer, argmax(f(z) = P * z - c * z - z^2 - t * z - F, 0, 60), 1e-4)
        steps:
          - title: Decide which charge depends on output
            text: |
              The flat \$@{F} is the same at every output, so it lowers profit without changing the best choice.
          - title: Add the other charge to marginal cost
            text: |
              One more sack now costs $@{c + t} + 2q$ dollars.
          - title: Expand until that reaches the price
            text: |
              From $@{c + t} + 2q = @{P}$,
              $$q = \frac{@{P} - @{c + t}}{2} = @{N}$$
        takeaway: While a firm stays open, only costs that change with output affect how much it makes.
  - id: entry-and-exit
    title: Shutdown, Entry and Exit
    cards:
      - title: When to stop
        text: |
          In the short run, a firm owes its fixed costs even if it closes. So it **operates** if revenue covers its variable costs, which means a price above average variable cost (AVC). Otherwise it **shuts down**.

          In the long run, every cost can be avoided. It **exits** if the price stays below average total cost (ATC).

          With revenue of \$500, variable costs of \$400 and fixed costs of \$300, operating loses \$200. Closing loses \$300, so it operates for now.
      - title: Entry competes profit away
        text: |
          Economic profit attracts new firms, which shifts market supply right and lowers the price. Losses cause exit, which raises it. With identical firms, this stops when
          $$P = \text{lowest } ATC$$
          In a **constant-cost** industry, entry leaves input prices alone, so the price always returns to that level. Demand then sets the number of firms. If each has its lowest ATC at 50 units, and buyers want 2000 at that price, there are 40 firms.
    problems:
      - id: three-prices
        title: One firm at three prices
        skill: 5
        prompt: |
          The graph shows a competitive firm's cost curves. Its fixed costs cannot be avoided in the short run, and its plant is the only size available. Match each lasting market price to its best response.
        figures:
          - alt: Marginal cost crosses average variable cost at its lowest point, 11 dollars, and average total cost at its lowest point, about 17 dollars.
            plot: |
              x 0..11 "Output" bare
              y 0..28 "Dollars per unit" step=4
              axes height=200
              fn 16 - 4*x + 0.6*x^2 on=1..8.8 "MC" at=8.4
              fn 16 - 2*x + 0.2*x^2 + 39.2/x on=2.5..10 "ATC" at=3.5
              fn 16 - 2*x + 0.2*x^2 on=1..10 "AVC" at=9
        match:
          - left: A price of \$8
            right: Shut down at once
            why: No output brings in enough to cover its variable costs.
          - left: A price of \$14
            right: Operate now, but exit later
            why: It covers variable costs and part of the fixed costs.
          - left: A price of \$20
            right: Operate, and stay for good
            why: It can cover all its costs, with an economic profit left over.
        steps:
          - title: Find the least price that is worth opening for
            text: |
              AVC is never below about \$11. At \$8, producing would add to the loss.
          - title: Find the least price that is worth staying for
            text: |
              ATC is never below about \$17. Only \$20 is above that.
          - title: Treat the price in between
            text: |
              At \$14, operating loses less than closing. The firm carries on until it can escape its fixed costs.
        takeaway: The lowest average variable cost is the shutdown price, and the lowest average total cost is the break-even price.
      - id: off-season
        title: Opening in the off-season
        skill: 5
        kind: chain
        variants:
          - {q: 200, P: 12, A: 15, F: 1000}
          - {q: 300, P: 10, A: 14, F: 1800}
          - {q: 150, P: 16, A: 22, F: 1200}
        let:
          V: A * q - F
        prompt: |
          If a kayak business opens in November, its best plan is @{q} rentals at \$@{P}, with an average **total** cost of \$@{A}. That includes a \$@{F} lease, its only fixed cost, which it owes even if it closes. How much better off is it open than closed?
        number:
          answer: P * q - V
          unit: $
          slips:
            - value: (P - A) * q
              why: That is its result when open, compared with zero. But closing loses the whole lease.
            - value: P * q - F
              why: That subtracts the lease, which is owed either way, in place of the costs that opening causes.
        verify: answer == (P - A) * q - (-F)
        steps:
          - title: Find the costs that closing would avoid
            text: |
              Take the lease out of the total cost. In dollars,
              $$@{A} \times @{q} - @{F} = @{V}$$
          - title: Set them against the revenue from opening
            text: |
              Whatever is left helps to pay the lease.
              $$@{P} \times @{q} - @{V} = @{P * q - V}$$
          - title: Check by comparing the two losses
            text: |
              It loses \$@{(A - P) * q} when open, and \$@{F} when closed. They differ by \$@{P * q - V}.
        takeaway: The gain from operating is revenue minus variable cost, even when the firm makes a loss.
      - id: adjusting-to-a-boom
        title: After a lasting rise in demand
        skill: 6
        prompt: |
          A competitive, constant-cost oat industry is in long-run equilibrium when demand rises for good. Order the effects so that each causes the next.
        order:
          - text: Buyers bid up the price
            why: At the old price, they now want more than the existing farms offer.
          - text: Existing farms earn economic profit
            why: The price has moved above their average total cost.
          - text: New farms enter the industry
            why: The profit shows that oats pay better than other uses of their resources.
          - text: The price falls back to the lowest average cost
            why: Entry keeps shifting supply right until no profit is left.
        steps:
          - title: Hold the number of farms fixed at first
            text: |
              More oats can come only from moving up the farms' marginal cost curves, which takes a higher price.
          - title: Find the signal that outsiders see
            text: |
              The farms were just breaking even, so the higher price gives them an economic profit.
          - title: Let the number of farms adjust
            text: |
              Entry lowers the price to where it began. The larger output now comes from more farms, each at its old size.
        takeaway: In a constant-cost industry, higher demand raises the price for a while and the number of firms for good.
      - id: firms-in-the-long-run
        title: How many firms will fit
        skill: 6
        kind: chain
        variants:
          - {F: 100, c: 10, a: 1100, b: 10}
          - {F: 25, c: 8, a: 760, b: 20}
          - {F: 64, c: 4, a: 500, b: 5}
        let:
          q: sqrt(F)
          P: c + 2 * q
          Q: a - b * P
        prompt: |
          Identical firms can freely enter or leave a competitive market. In dollars, each one that stays has
          $$ATC = \frac{@{F}}{q} + @{c} + q$$
          and $MC = @{c} + 2q$. Market demand is $Q = @{a} - @{b}P$. How many firms are there in the long run?
        number:
          answer: Q / q
          unit: firms
          slips:
            - value: Q
              why: That is the market's output, which must be shared among firms of the efficient size.
            - value: (a - b * (c + q)) / q
              why: That sets the price at average variable cost. In the long run it must cover every cost.
        verify: 'z = (a - b * c) / (answer + 2 * b); near((c + 2 * z) * z, F + c * z + z^2)'
        steps:
          - title: Find the output at which average cost is lowest
            text: |
              That is where marginal cost equals it.
              $$@{c} + 2q = \frac{@{F}}{q} + @{c} + q$$
              This reduces to $q^2 = @{F}$, so $q = @{q}$.
          - title: Find the price that leaves no profit
            text: |
              Entry or exit continues until the price equals that lowest cost.
              $$P = @{c} + 2 \times @{q} = @{P}$$
          - title: Find how much buyers want at that price
            text: |
              The demand curve gives the whole market's output.
              $$@{a} - @{b} \times @{P} = @{Q}$$
          - title: Share it among the firms
            text: |
              Each makes @{q} units, so there are $@{Q}/@{q} = @{Q / q}$ firms.
        takeaway: In the long run, costs set the price and each firm's size, and demand sets the number of firms.
      - id: tax-in-the-long-run
        title: A tax after firms have adjusted
        skill: 6
        kind: chain
        variants:
          - {P: 20, t: 5, s: 2}
          - {P: 30, t: 8, s: 3}
          - {P: 14, t: 4, s: 3}
        prompt: |
          A competitive, constant-cost industry of identical firms is in long-run equilibrium at \$@{P}. A lasting tax of \$@{t} a unit raises the price that buyers pay to \$@{P + s} in the short run. The industry survives. What do buyers pay in the **long run**?
        choice:
          show: '\$@{it}'
          right: {value: P + t}
          wrong:
            - value: P + s
              why: At that price firms keep less than their lowest average cost, so some leave.
            - value: P
              why: It is the price that firms keep after tax that must return to \$@{P}.
            - value: P + s + t
              why: That adds the whole tax to a price that already includes part of it.
        verify: near(answer, iterate(f(p) = p + (P - (p - t)) / 2, P + s, 60))
        steps:
          - title: Read the firms' costs from the starting point
            text: |
              They were breaking even, so their lowest average cost, without the tax, is \$@{P}.
          - title: Check their position in the short run
            text: |
              They keep only $@{P + s} - @{t} = @{P + s - t}$ dollars a unit. Losses cause exit, which shifts supply left.
          - title: Find where exit stops
            text: |
              The remaining firms must keep \$@{P} again, so buyers bear the whole tax.
              $$\$@{P} + \$@{t} = \$@{P + t}$$
        takeaway: Long-run supply is flat in a constant-cost industry, so buyers end up paying all of a unit tax.
