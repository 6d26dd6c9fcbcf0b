skills:
  - Use marginal revenue to find a monopolist's output and price
  - Measure a monopoly's profit and deadweight loss
  - Work out the effects of price discrimination
  - Describe the long run in monopolistic competition
  - Find dominant strategies and Nash equilibria
  - Measure the temptation to cheat on a cartel
lessons:
  - id: monopoly
    title: A Single Seller
    cards:
      - title: Marginal revenue is below the price
        text: |
          A **monopolist** that charges one price must cut it for everyone in order to sell more. So its **marginal revenue** (MR), the change in revenue from one more unit, is less than the price.

          For a demand line $P = a - bQ$, marginal revenue starts at the same height and falls twice as fast:
          $$MR = a - 2bQ$$
          Choose the output at which MR equals marginal cost (MC). Then go up to the **demand** curve for the price. Where demand is inelastic, MR is negative.
      - title: Profit and lost trades
        text: |
          With $P = 10 - Q$ and a marginal cost of \$2, solving $10 - 2Q = 2$ gives 4 units at \$6. Profit is $(6 - 2) \times 4 = 16$ dollars, less any fixed cost.

          The **efficient** output is 8, where demand meets marginal cost. The units from 4 to 8 are worth more than they cost, but are not made. That triangle is a **deadweight loss** of \$8.
        figures:
          - alt: Marginal revenue meets a flat marginal cost at 4 units, where demand is at 6 dollars. The triangle between demand and marginal cost from 4 to 8 units is shaded.
            plot: |
              x 0..11 "Quantity" step=2
              y 0..10 "Price ($)" step=2
              axes nogrid
              polygon 4,2 8,2 4,6 "DWL" fill red
              line 0,10 10,0 "D" blue at=2.5
              line 0,10 5,0 "MR" orange dashed at=2.5
              line 0,2 11,2 "MC" green at=10
              point 4,6
    problems:
      - id: one-more-tour
        title: Selling one more tour
        skill: 1
        variants:
          - {n: 5, P: 60, d: 4}
          - {n: 8, P: 50, d: 3}
          - {n: 12, P: 45, d: 5}
        prompt: |
          The only guide to a cave can sell @{n} tickets a day at \$@{P} each, or @{n + 1} at \$@{P - d} each. What is the marginal revenue of the extra ticket? Give a fall in revenue as negative.
        number:
          answer: P - d - n * d
          unit: $
          slips:
            - value: P - d
              why: That is what the new customer pays, but the other @{n} now pay less too.
            - value: -d
              why: That is the change in price, not the change in revenue.
        verify: n * P + answer == (n + 1) * (P - d)
        steps:
          - title: Count what the new customer brings
            text: |
              The extra ticket sells for \$@{P - d}.
          - title: Count what the price cut gives away
            text: |
              Each of the @{n} who would have paid \$@{P} now pays \$@{d} less, or \$@{n * d} in all.
          - title: Combine the two effects
            text: |
              $$MR = @{P - d} - @{n * d} = @{P - d - n * d}$$
              As a check, revenue goes from \$@{n * P} to \$@{(n + 1) * (P - d)}.
        takeaway: Marginal revenue is the new unit's price minus the discount on all the earlier units.
      - id: price-from-graph
        title: The only ferry to an island
        skill: 1
        variants:
          - {H: 18, L: 6}
          - {H: 20, L: 8}
          - {H: 14, L: 2}
        let:
          Q: round((H - L) / 0.6)
          P: H - 0.2 * Q
          M: L + 0.2 * Q
        prompt: |
          The graph shows demand (D), marginal revenue (MR) and marginal cost (MC) for the only ferry to an island. Which single fare gives it the most profit?
        figures:
          - alt: MR crosses MC at @{Q} trips and @{M} dollars, where demand is at @{P} dollars. Demand starts at @{H} dollars and crosses MC at @{(H + L) / 2} dollars. MR is zero where demand is at @{H / 2} dollars.
            plot: |
              x 0..70 "Trips" step=10
              y 0..20 "Fare ($)" step=2
              axes height=200
              fn @{H} - 0.2*x "D" at=62
              line 0,@{H} @{H / 0.4},0 "MR" dashed at=@{H / 0.4 - 5}
              fn @{L} + 0.2*x "MC" at=60
        choice:
          show: '\$@{it}'
          right: {value: P}
          wrong:
            - value: M
              why: That is the height at which MR meets MC. Riders will pay more than that for this number of trips.
            - value: (H + L) / 2
              why: That is where demand meets MC. The last trips there add less to revenue than to cost.
            - value: H / 2
              why: That fare gives the most revenue, but ignores the cost of the trips.
        verify: near(answer, argmax(f(p) = (p - L) * 5 * (H - p) - 0.1 * (5 * (H - p))^2, 0, H), 1e-4)
        steps:
          - title: Find the last trip that adds to profit
            text: |
              Marginal revenue is above marginal cost up to @{Q} trips, where both are \$@{M}.
          - title: Find the most that riders will pay for that many
            text: |
              Go straight up from @{Q} trips to the demand curve, which is at \$@{P}.
        takeaway: The crossing of marginal revenue and marginal cost gives the quantity, and demand gives the price.
      - id: inelastic-monopolist
        title: Advice for a cable company
        skill: 1
        kind: chain
        prompt: |
          An unregulated cable monopoly charges one price, at which the price elasticity of demand is 0.6. Each subscriber adds to its costs. What would a small **rise** in its price do?
        choice:
          right: Raise revenue and lower total cost
          wrong:
            - text: Lower revenue and lower total cost
              why: Revenue would fall if demand were elastic. Here the price rises by a larger percentage than sales fall.
            - text: Raise revenue and raise total cost
              why: Cost follows the number of subscribers, which falls.
            - text: Raise revenue, with no change in cost
              why: Inelastic demand still responds a little, so there are fewer subscribers to serve.
        steps:
          - title: Use the elasticity to follow revenue
            text: |
              A 1% rise in price loses only about 0.6% of subscribers, so revenue rises by about 0.4%.
          - title: Follow the cost
            text: |
              Serving fewer subscribers costs less.
          - title: Draw the lesson for its pricing
            text: |
              Both changes add to profit, so the present price is too low. It should keep rising at least until demand is elastic.
        takeaway: A monopolist with positive marginal cost never does best where demand is inelastic.
      - id: patent-profit
        title: Profit from a patented tool
        skill: 2
        kind: chain
        variants:
          - {a: 100, b: 2, c: 20, F: 300}
          - {a: 90, b: 3, c: 30, F: 120}
          - {a: 140, b: 2, c: 40, F: 450}
        let:
          Q: (a - c) / (2 * b)
          P: a - b * Q
        prompt: |
          The only maker of a tool faces daily demand $P = @{a} - @{b}Q$, in dollars. Each tool costs \$@{c} to make, and fixed costs are \$@{F} a day. What is its greatest daily profit at a single price?
        number:
          answer: (P - c) * Q - F
          unit: $
          slips:
            - value: (P - c) * Q
              why: That is what is left before paying the fixed costs.
            - value: (a / 2 - c) * a / (2 * b) - F
              why: That expands until marginal revenue is zero, which gives the most revenue but not the most profit.
        verify: 'G(p) = (p - c) * (a - p) / b - F; near(answer, G(argmax(G, 0, a)))'
        steps:
          - title: Set marginal revenue equal to marginal cost
            text: |
              Marginal revenue falls twice as fast as demand.
              $$@{a} - @{2 * b}Q = @{c}$$
              So $Q = @{a - c}/@{2 * b} = @{Q}$.
          - title: Get the price from demand
            text: |
              This is the most at which all @{Q} tools will sell.
              $$P = @{a} - @{b} \times @{Q} = @{P}$$
          - title: Subtract both kinds of cost
            text: |
              Each tool earns its price less \$@{c}, and the fixed costs come out of that.
              $$(@{P} - @{c}) \times @{Q} - @{F} = @{(P - c) * Q - F}$$
        takeaway: Solve a monopoly in order, from quantity to price to profit.
      - id: monopoly-loss
        title: The surplus that a monopoly wastes
        skill: 2
        kind: chain
        variants:
          - {a: 70, c: 10}
          - {a: 56, c: 20}
          - {a: 60, c: 12}
        let:
          Q: (a - c) / 3
          E: (a - c) / 2
        prompt: |
          A single-price monopolist faces demand $P = @{a} - Q$, and has marginal cost $MC = @{c} + Q$, both in dollars. What is the deadweight loss when it maximizes profit?
        figures:
          - alt: A sketch shows demand falling from @{a} dollars, and marginal cost rising from @{c} dollars.
            plot: |
              x 0..50 "Quantity" bare
              y 0..75 "Price ($)" ticks=@{c},@{a}
              axes nogrid height=140
              fn @{a} - x on=0..46 "D" at=42
              fn @{c} + x on=0..46 "MC" at=42
        number:
          answer: Q * (E - Q) / 2
          unit: $
          slips:
            - value: (E - Q)^2 / 2
              why: That is only the part above the efficient price. The loss reaches down to marginal cost.
            - value: Q * (E - Q)
              why: That gives every missing unit the first one's gap, but the gap shrinks to zero.
        verify: 'm = argmax(f(q) = (a - q) * q - c * q - q^2 / 2, 0, a); near(answer, integrate(g(q) = a - c - 2 * q, m, root(h(q) = a - c - 2 * q, 0, a)), 1e-4)'
        steps:
          - title: Find the monopolist's output
            text: |
              Set marginal revenue equal to marginal cost.
              $$@{a} - 2Q = @{c} + Q$$
              So $3Q = @{a - c}$, and $Q = @{Q}$.
          - title: Find the efficient output
            text: |
              Units are worth making until demand meets marginal cost.
              $$@{a} - Q = @{c} + Q$$
              That gives @{E} units, so @{E - Q} are missing.
          - title: Measure the gap where the monopolist stops
            text: |
              There, buyers value a unit at \$@{a - Q}, and it costs only \$@{c + Q}.
          - title: Add the gap over the missing units
            text: |
              It narrows from \$@{Q} to nothing.
              $$\tfrac12 \times \$@{Q} \times @{E - Q} = \$@{Q * (E - Q) / 2}$$
        takeaway: Monopoly's deadweight loss lies between demand and marginal cost, over the units withheld.
  - id: pricing-and-variety
    title: Many Prices, Many Brands
    cards:
      - title: Different prices for different buyers
        text: |
          **Price discrimination** means charging different prices for reasons other than cost. It needs market power, a way to sort buyers, and a way to stop resale.

          With separate groups, set each group's marginal revenue equal to marginal cost. The group with less elastic demand pays more.

          With **perfect** discrimination, every buyer pays their own limit. If buyers would pay \$9, \$6 and \$2, and a unit costs \$3, the firm sells two and gains \$9. Output is efficient, but no consumer surplus remains.
      - title: Monopolistic competition
        text: |
          Here many firms sell slightly different products, and entry is free. Each faces a falling demand curve, and sets marginal revenue equal to marginal cost.

          Profit attracts rivals, who shift each firm's demand left until it just touches average total cost (ATC). Economic profit is then zero, but price still exceeds marginal cost. Output falls short of the level with the lowest ATC, and that gap is **excess capacity**.
        figures:
          - alt: A falling demand line just touches a U-shaped average total cost curve, to the left of its lowest point.
            plot: |
              x 0..10 "Output" bare
              y 0..20 "Price" bare
              axes nogrid height=140
              fn 8 + 0.4*(x - 6)^2 on=1..9.5 "ATC" at=9
              fn 16 - 1.6*x on=0.5..9 "D" at=8
              point 4,9.6
    problems:
      - id: every-buyer-a-price
        title: A price for every client
        skill: 3
        kind: chain
        variants:
          - {V: [100, 80, 50, 20], c: 30}
          - {V: [120, 90, 60, 30], c: 40}
          - {V: [90, 80, 40, 10], c: 20}
        let:
          A: V[1] + V[2] + V[3] - 3 * c
          B: 2 * (V[2] - c)
        prompt: |
          Four clients would pay at most \$@{V[1]}, \$@{V[2]}, \$@{V[3]} and \$@{V[4]} for one portrait each, and will buy at exactly that limit. A portrait costs the artist \$@{c}. How much **more** profit does perfect price discrimination give her than the best single price?
        number:
          answer: A - B
          unit: $
          slips:
            - value: A
              why: That is her whole profit with discrimination, before comparing it with a single price.
            - value: A - B + V[4] - c
              why: That also serves the fourth client, who will not cover the cost of a portrait.
            - value: V[1] - V[2]
              why: That counts the higher price for the first client, but misses the extra client she now serves.
        verify: answer == sum(map(V, f(v) = max(0, v - c))) - max((V - c) .* [1, 2, 3, 4])
        steps:
          - title: Try each limit as a single price
            text: |
              Only three are above her cost. They sell 1, 2 and 3 portraits, for profits of \$@{V[1] - c}, \$@{B} and \$@{3 * (V[3] - c)}.
          - title: Charge each worthwhile client their own limit
            text: |
              Serving the third no longer lowers what the others pay. In dollars,
              $$@{V[1] - c} + @{V[2] - c} + @{V[3] - c} = @{A}$$
          - title: Compare with the best single price
            text: |
              $$\$@{A} - \$@{B} = \$@{A - B}$$
              Of this, \$@{V[1] - V[2]} was the first client's surplus, and \$@{V[3] - c} is new.
        takeaway: Perfect discrimination both captures buyers' surplus and adds sales that one price would lose.
      - id: spare-chairs
        title: A barbershop in the long run
        skill: 4
        variants:
          - {q: 30, m: 50, A: 12}
          - {q: 30, m: 60, A: 10}
          - {q: 40, m: 50, A: 14}
        let:
          k: 0.006
          P: A + k * (m - q)^2
          s: 2 * k * (m - q)
        prompt: |
          The graph shows demand (D) and average total cost (ATC) for a barbershop in monopolistic competition. They touch at J, and ATC is lowest at K. What is the shop's excess capacity?
        figures:
          - alt: Demand touches average total cost at J, at @{q} haircuts. Average total cost is lowest at K, at @{m} haircuts.
            plot: |
              x 0..80 "Haircuts a day" step=10
              y 4..26 "Price" bare
              fn @{A} + @{k}*(x - @{m})^2 on=10..80 "ATC" at=74
              fn @{P} - @{s}*(x - @{q}) on=5..@{m == 60 ? 58 : 70} "D" at=@{m == 60 ? 54 : 66}
              point @{q},@{P} "J" above
              point @{m},@{A} "K" above
        number:
          answer: m - q
          unit: haircuts
          slips:
            - value: '0'
              why: Zero profit does not mean lowest cost. A sloping demand curve touches ATC where it is still falling.
            - value: m
              why: That is the output with the lowest average cost. Excess capacity is the shortfall from it.
        verify: 'C(z) = A + 0.006 * (z - m)^2; t = slope(C, q); near(answer, argmin(C, 1, 80) - argmax(f(z) = z * (C(q) + t * (z - q) - C(z)), 15, 80), 1e-3)'
        steps:
          - title: Find the output that the shop chooses
            text: |
              Everywhere but J, the price is below average cost. So its best output is @{q} haircuts, where it breaks even.
          - title: Find the output that would cost least per haircut
            text: |
              That is @{m} haircuts, at K. To sell so many, it would have to charge less than they cost.
          - title: Take the shortfall
            text: |
              Average cost would keep falling for another $@{m} - @{q} = @{m - q}$ haircuts.
        takeaway: Excess capacity is the gap between a firm's output and the output with the lowest average cost.
      - id: diagnose-the-firm
        title: Four firms' prices and costs
        skill: 4
        kind: chain
        prompt: |
          Each firm is at its best output in a market with free entry. Match its price ($P$), marginal cost (MC) and average total cost (ATC) to its situation.
        match:
          - left: $P$ = 12, MC = 8, ATC = 12
            right: Own brand, in the long run
            why: A markup shows a falling demand curve, and entry has removed the profit.
          - left: $P$ = 12, MC = 8, ATC = 10
            right: Own brand, rivals will enter
            why: It has a markup, and a profit of 2 a unit that attracts new brands.
          - left: $P$ = 12, MC = 12, ATC = 12
            right: Price taker, in the long run
            why: It has no markup, and breaks even at its lowest average cost.
          - left: $P$ = 12, MC = 12, ATC = 14
            right: Price taker, firms will exit
            why: It has no markup, and loses 2 a unit.
        steps:
          - title: Compare the price with marginal cost
            text: |
              At the best output, marginal cost equals marginal revenue. A price above that means that the firm faces its own falling demand curve.
          - title: Compare the price with average total cost
            text: |
              This shows the profit. A gain draws firms in, a loss drives them out, and zero leaves their number steady.
          - title: Keep the two comparisons apart
            text: |
              The firm with a marginal cost of 8 and an average cost of 12 has market power, but no economic profit.
        takeaway: Price above marginal cost shows market power, while price above average cost shows profit.
      - id: two-ticket-prices
        title: Visitors and locals
        skill: 3
        kind: chain
        variants:
          - {a: 40, b: 2, g: 24, c: 4}
          - {a: 50, b: 2, g: 30, c: 6}
          - {a: 44, b: 3, g: 20, c: 8}
        let:
          U: (a - c) / (2 * b)
          V: (g - c) / 2
        prompt: |
          A zip line can charge visitors and locals different prices, with no resale. In dollars, visitors' hourly demand is $P = @{a} - @{b}Q$, and locals' is $P = @{g} - Q$. Each ride costs it \$@{c}. To maximize profit, how much **more** should it charge a visitor than a local?
        number:
          answer: (a - g) / 2
          unit: $
          slips:
            - value: a - g
              why: That is the gap between the prices at which each group stops buying altogether.
            - value: '0'
              why: Equal costs make the two marginal revenues equal, but not the two prices.
        verify: near(answer, argmax(f(p) = (p - c) * (a - p) / b, 0, a) - argmax(h(p) = (p - c) * (g - p), 0, g), 1e-4)
        steps:
          - title: Treat the visitors as their own market
            text: |
              Setting $@{a} - @{2 * b}Q = @{c}$ gives @{U} rides.
              $$P = @{a} - @{b} \times @{U} = @{a - b * U}$$
          - title: Do the same for the locals
            text: |
              Setting $@{g} - 2Q = @{c}$ gives @{V} rides.
              $$P = @{g} - @{V} = @{g - V}$$
          - title: Compare the two prices
            text: |
              At any common price, visitors' demand is the less elastic, so they pay more.
              $$\$@{a - b * U} - \$@{g - V} = \$@{(a - g) / 2}$$
        takeaway: A seller with separate groups makes their marginal revenues equal, not their prices.
      - id: surplus-with-discrimination
        title: From one price to personal prices
        skill: 3
        kind: chain
        variants:
          - {a: 50, c: 10}
          - {a: 80, c: 20}
          - {a: 36, c: 12}
        let:
          Q: (a - c) / 2
          T: Q^2 / 2
        prompt: |
          A monopolist faces demand $P = @{a} - Q$, in dollars, and has a constant marginal cost of \$@{c}. It switches from its best single price to perfect price discrimination. What happens to **total** surplus?
        choice:
          show: 'It @{it > 0 ? "rises" : "falls"} by \$@{abs(it)}'
          right: {value: T}
          wrong:
            - value: -T
              why: That is the change in consumer surplus, which is transferred to the firm and not destroyed.
            - value: 2 * T
              why: That is the rise in profit, half of which comes out of consumer surplus.
            - value: '0'
              text: It stays the same
              why: It would if output were unchanged, but the firm now serves buyers whom it used to price out.
        verify: 'm = argmax(f(q) = (a - q - c) * q, 0, a); g(q) = a - q - c; near(answer, integrate(g, 0, a - c) - integrate(g, 0, m), 1e-4)'
        steps:
          - title: Find the output at a single price
            text: |
              Setting $@{a} - 2Q = @{c}$ gives @{Q} units, at \$@{a - Q}.
          - title: Find the output with personal prices
            text: |
              A new sale no longer lowers other prices, so it sells until $@{a} - Q = @{c}$, or @{2 * Q} units.
          - title: Value only the added units
            text: |
              Higher prices on the old units just move surplus to the firm. The new ones create the triangle
              $$\tfrac12 \times @{Q} \times \$@{a - Q - c} = \$@{T}$$
        takeaway: Perfect discrimination removes the deadweight loss, but the seller takes all of the surplus.
  - id: games-and-cartels
    title: Games and Cartels
    cards:
      - title: Best replies
        text: |
          In an **oligopoly**, each firm's profit depends on what a few rivals do. A **payoff matrix** lists the row player's profit first in each cell.

          Fix the rival's choice, and find a player's **best reply**. A choice that is best against everything is a **dominant strategy**. A cell in which both are making best replies is a **Nash equilibrium**. There can be more than one.

          | | High | Low |
          |---|---|---|
          | High | 5, 5 | 1, 7 |
          | Low | 7, 1 | 3, 3 |

          Here Low is dominant, as 7 beats 5 and 3 beats 1.
      - title: Why cartels crack
        text: |
          A **cartel** agrees to hold output at the monopoly level and share the profit. But a member who makes extra keeps all of the new sales, while the fall in price is shared with the others.

          Suppose that each of two members sells 10 units at a margin of \$8. If one adds 4 units and the margin falls to \$6, its profit rises from \$80 to \$84, and its partner's falls to \$60. When the game is repeated, the threat of lost future profit can deter this.
    problems:
      - id: who-has-dominant
        title: Two gyms decide on advertising
        skill: 5
        variants:
          - {A: [4, 9, 2, 7], B: [3, 5, 8, 6], key: row}
          - {A: [5, 8, 3, 6], B: [4, 2, 9, 7], key: both}
          - {A: [3, 8, 5, 6], B: [4, 2, 9, 7], key: col}
          - {A: [6, 4, 2, 7], B: [5, 3, 4, 8], key: none}
        prompt: |
          Two gyms each choose whether to advertise. Apex picks the row and Bolt the column, and each cell gives Apex's profit and then Bolt's. Who has a dominant strategy?

          | Apex | Bolt: ads | Bolt: none |
          |---|---|---|
          | Ads | @{A[1]}, @{B[1]} | @{A[2]}, @{B[2]} |
          | None | @{A[3]}, @{B[3]} | @{A[4]}, @{B[4]} |
        choice:
          pick: key
          options:
            - id: row
              text: Only Apex
              why: That needs Apex's best reply to stay the same in both columns, while Bolt's changes with the row.
            - id: col
              text: Only Bolt
              why: That needs Bolt's best reply to stay the same in both rows, while Apex's changes with the column.
            - id: both
              text: Both gyms
              why: At least one gym's best reply changes with what its rival does.
            - id: none
              text: Neither gym
              why: At least one gym does better by advertising whatever its rival does.
        verify: 'r = (A[1] - A[3]) * (A[2] - A[4]) > 0; c = (B[1] - B[2]) * (B[3] - B[4]) > 0; answer == (r ? (c ? "both" : "row") : (c ? "col" : "none"))'
        steps:
          - title: Compare Apex's profits within each column
            text: |
              If Bolt advertises, Apex gets @{A[1]} with ads and @{A[3]} without. If Bolt does not, Apex gets @{A[2]} with ads and @{A[4]} without.
          - title: Compare Bolt's profits within each row
            text: |
              If Apex advertises, Bolt gets @{B[1]} with ads and @{B[2]} without. If Apex does not, Bolt gets @{B[3]} with ads and @{B[4]} without.
          - title: See whose best reply never changes
            text: |
              For Apex, ads win @{key == "row" or key == "both" ? "both times, so they are dominant" : "only once, so nothing is dominant"}. For Bolt, ads win @{key == "col" or key == "both" ? "both times, so they are dominant" : "only once, so nothing is dominant"}.
        takeaway: Test for dominance by comparing one player's own payoffs, with the rival's choice held fixed.
      - id: find-the-equilibrium
        title: Two airlines set fares
        skill: 5
        kind: chain
        variants:
          - {A: [8, 3, 10, 5], B: [9, 10, 4, 2], key: lh}
          - {A: [9, 2, 11, 4], B: [8, 7, 1, 5], key: ll}
          - {A: [9, 5, 7, 3], B: [6, 8, 5, 4], key: hl}
        let:
          r: 'A[1] > A[3] ? 1 : 3'
        prompt: |
          Two airlines set fares once, at the same time. Aero picks the row and Brisk the column, and each cell gives Aero's profit and then Brisk's. Which outcome is a Nash equilibrium?

          | Aero | Brisk: high | Brisk: low |
          |---|---|---|
          | High | @{A[1]}, @{B[1]} | @{A[2]}, @{B[2]} |
          | Low | @{A[3]}, @{B[3]} | @{A[4]}, @{B[4]} |
        choice:
          pick: key
          options:
            - id: hh
              text: Aero high, Brisk high
              why: 'That has the largest combined profit, but @{A[3] > A[1] ? "Aero" : "Brisk"} gains by cutting its fare alone.'
            - id: hl
              text: Aero high, Brisk low
              why: Against a low fare, Aero does better by charging a low fare too.
            - id: lh
              text: Aero low, Brisk high
              why: 'From there, @{A[1] > A[3] ? "Aero gains by raising" : "Brisk gains by cutting"} its own fare.'
            - id: ll
              text: Aero low, Brisk low
              why: 'From there, @{A[2] > A[4] ? "Aero" : "Brisk"} gains by raising its own fare.'
        verify: 'k = answer == "hh" ? 1 : (answer == "hl" ? 2 : (answer == "lh" ? 3 : 4)); u = [3, 4, 1, 2]; v = [2, 1, 4, 3]; A[k] >= A[u[k]] and B[k] >= B[v[k]]'
        steps:
          - title: Look for a player whose choice is easy
            text: |
              Aero earns @{A[1]} or @{A[2]} with a high fare, against @{A[3]} or @{A[4]} with a low one. So @{r == 1 ? "high" : "low"} is better in both columns.
          - title: Find the rival's best reply to that
            text: |
              In that row, Brisk earns @{B[r]} with a high fare and @{B[r + 1]} with a low one, so it goes @{B[r] > B[r + 1] ? "high" : "low"}.
          - title: Check that the outcome holds
            text: |
              Neither gains by switching alone. Two high fares would earn more in total, but each airline looks only at its own profit.
        takeaway: If one player has a dominant strategy, the other's best reply to it completes a Nash equilibrium.
      - id: over-the-quota
        title: Selling beyond a quota
        skill: 6
        variants:
          - {q: 100, P: 50, c: 20, z: 30, N: 46}
          - {q: 200, P: 40, c: 15, z: 50, N: 37}
          - {q: 80, P: 70, c: 30, z: 20, N: 65}
        let:
          A: q * (P - c)
          B: (q + z) * (N - c)
        prompt: |
          Each member of a salt cartel sells @{q} tons a day at \$@{P} a ton. Every ton costs \$@{c} to produce. If one member sells @{z} tons more, the price falls to \$@{N} for everyone. By how much does that member's daily profit rise?
        number:
          answer: B - A
          unit: $
          slips:
            - value: z * (N - c)
              why: That is the profit on the extra tons, but its first @{q} tons now sell for less too.
            - value: (q + z) * N - q * P
              why: That is the rise in revenue, before the cost of the extra tons.
        verify: answer == z * (N - c) - q * (P - N)
        steps:
          - title: Find its profit within the agreement
            text: |
              It earns the cartel's margin on its quota. In dollars,
              $$@{q}(@{P} - @{c}) = @{A}$$
          - title: Find its profit when it cheats
            text: |
              The lower price applies to all that it sells.
              $$@{q + z}(@{N} - @{c}) = @{B}$$
          - title: Compare the two
            text: |
              It gains $@{B} - @{A} = @{B - A}$ dollars, while each loyal member loses \$@{q * (P - N)}.
        takeaway: A cheater gains because much of the harm from the lower price falls on its partners.
      - id: weeks-of-punishment
        title: How long a price war must last
        skill: 6
        kind: chain
        variants:
          - {C: 50, D: 85, N: 40}
          - {C: 60, D: 110, N: 40}
          - {C: 40, D: 72, N: 34}
        let:
          n: ceil((D - C) / (C - N))
        prompt: |
          A cartel member earns \$@{C},000 a week by cooperating. Cheating would earn it \$@{D},000 for one week. A price war would follow, paying \$@{N},000 a week, before cooperation resumed. It values all weeks equally. What is the fewest whole weeks of price war that make cheating a net loss?
        number:
          answer: n
          unit: weeks
          slips:
            - value: ceil(D / (C - N))
              why: That treats the whole week's profit as the gain, but it would have earned \$@{C},000 anyway.
            - value: ceil((D - C) / N)
              why: That treats the profit during the war as the penalty. The penalty is the profit given up.
        verify: D + answer * N < (answer + 1) * C and D + (answer - 1) * N >= answer * C
        steps:
          - title: Measure the temptation against cooperating
            text: |
              In thousands of dollars, cheating gains $@{D} - @{C} = @{D - C}$, once.
          - title: Measure the punishment the same way
            text: |
              Each week of the war gives up $@{C} - @{N} = @{C - N}$.
          - title: Find when the losses overtake the gain
            text: |
              After @{n - 1} weeks it has lost @{(n - 1) * (C - N)}, which is still less than @{D - C}. After @{n} weeks it has lost @{n * (C - N)}, which is more.
        takeaway: Cooperation holds when the future profit lost to punishment outweighs the one-time gain.
      - id: best-way-to-cheat
        title: The most that a cheater can gain
        skill: 6
        kind: chain
        variants:
          - {a: 100, c: 20}
          - {a: 60, c: 12}
          - {a: 74, c: 10}
        let:
          q: (a - c) / 4
          z: 1.5 * q
        prompt: |
          Two firms face market demand $P = @{a} - Q$, in dollars, and each has a constant marginal cost of \$@{c}. They agree to split the monopoly output equally. If one keeps to its share, what is the most that the other can **add** to its own profit by changing its output?
        number:
          answer: z^2 - 2 * q^2
          unit: $
          slips:
            - value: z^2
              why: That is the cheater's whole profit, most of which it had under the agreement.
            - value: (z - q) * 2 * q
              why: That sells the extra units with no fall in the market price.
        verify: 'm = argmax(f(t) = (a - t - c) * t, 0, a) / 2; G(t) = (a - m - t - c) * t; near(answer, G(argmax(G, 0, a)) - G(m), 1e-4)'
        steps:
          - title: Work out the agreement
            text: |
              Setting $@{a} - 2Q = @{c}$ gives @{2 * q} units at \$@{a - 2 * q}. Each firm makes @{q}, and earns
              $$@{q}(@{a - 2 * q} - @{c}) = @{2 * q^2}$$
          - title: Find the demand left for the cheater
            text: |
              With its partner's @{q} units fixed, its own output $q$ sells at $P = @{a - q} - q$.
          - title: Let it act as a monopolist on that demand
            text: |
              Setting $@{a - q} - 2q = @{c}$ gives @{z} units at \$@{a - q - z}.
              $$@{z}(@{a - q - z} - @{c}) = @{z^2}$$
          - title: Compare with keeping the agreement
            text: |
              It gains $@{z^2} - @{2 * q^2} = @{z^2 - 2 * q^2}$ dollars, and its partner loses twice that.
        takeaway: The output that is best for a cartel is less than each member's own best reply.
