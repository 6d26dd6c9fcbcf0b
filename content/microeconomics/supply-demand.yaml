skills:
  - Tell a shift of a curve from a move along it
  - Solve for a market's equilibrium price and quantity
  - Predict what happens when one or both curves shift
  - Use the midpoint method for a price elasticity
  - Link a price change to total revenue
  - Classify goods by income and cross-price elasticity
lessons:
  - id: market-equilibrium
    title: Where a Market Settles
    cards:
      - title: Along a curve, or a new curve
        text: |
          A **demand curve** shows how much buyers want at each price, and a **supply curve** how much sellers offer. A change in the good's **own price** moves along these curves.

          Anything else that matters **shifts** one. Demand shifts with income, tastes, the number of buyers, expected prices and the prices of related goods. Supply shifts with input costs, technology, expected prices and the number of sellers. An increase is a shift to the right: a larger quantity at every price.
      - title: Set the quantities equal
        text: |
          At the **equilibrium** price, buyers want exactly what sellers offer. Above it, unsold goods push the price down. Below it, a shortage pushes the price up.

          With $Q_d = 20 - 2P$ and $Q_s = 3P$,
          $$20 - 2P = 3P$$
          So $5P = 20$ and $P = 4$. Putting that into either equation gives a quantity of 12.
        figures:
          - alt: A falling demand line and a rising supply line cross at a quantity of 12 and a price of 4.
            plot: |
              x 0..24 "Quantity" step=4
              y 0..10 "Price" step=2
              axes height=140
              line 0,10 20,0 "D"
              line 0,0 21,7 "S"
              point 12,4
    problems:
      - id: four-events-for-bread
        title: Four events in the bread market
        skill: 1
        prompt: |
          Consider the market for bread, in which each event happens alone. Match each to the way that it appears on the graph.
        match:
          - left: Flour becomes cheaper
            right: Supply shifts
            why: Lower costs make bakers offer more at every price of bread.
          - left: A low-carb diet catches on
            right: Demand shifts
            why: People want less bread even if its price stays put.
          - left: Shoppers buy more as bread gets cheaper
            right: A move along demand
            why: Buyers are responding to the good's own price.
          - left: Bakers work longer as bread's price rises
            right: A move along supply
            why: Sellers are responding to the good's own price.
        steps:
          - title: Ask whose behavior changes
            text: |
              Flour and working hours concern the bakers, who are the supply side. Diets and shopping concern the demand side.
          - title: Look for the price of bread as the cause
            text: |
              That price is already on an axis, so a response to it is a move along an existing curve.
          - title: Treat the other causes
            text: |
              Tastes and the price of flour are on neither axis. They change the quantity at every price, which takes a new curve.
        takeaway: A good's own price moves people along its curves, and other causes shift them.
      - id: solve-for-quantity
        title: Crates sold at a market
        skill: 2
        variants:
          - {a: 120, b: 4, c: 30, d: 6}
          - {a: 200, b: 5, c: 40, d: 3}
          - {a: 90, b: 2, c: 50, d: 8}
        let:
          P: (a + c) / (b + d)
          Q: a - b * P
        prompt: |
          At a price of $P$ dollars, the daily demand and supply for crates of peaches are
          $$Q_d = @{a} - @{b}P$$
          $$Q_s = @{d}P - @{c}$$
          How many crates are sold in equilibrium?
        number:
          answer: Q
          unit: crates
          slips:
            - value: P
              why: That is the equilibrium price. It still has to be put into one of the curves.
            - value: a - b * (a - c) / (b + d)
              why: That subtracts @{c} from @{a}, but moving it across the equation makes it an addition.
        verify: near((a - answer) / b, (answer + c) / d)
        steps:
          - title: Make the two sides' plans agree
            text: |
              In equilibrium, one price gives the same quantity on both curves.
              $$@{a} - @{b}P = @{d}P - @{c}$$
          - title: Gather the price terms
            text: |
              Add $@{b}P$ and @{c} to both sides to get $@{a + c} = @{b + d}P$.
              $$P = \frac{@{a + c}}{@{b + d}} = @{P}$$
          - title: Put the price back into both curves
            text: |
              They agree, which confirms the price.
              $$Q_d = @{a} - @{b} \times @{P} = @{Q}$$
              $$Q_s = @{d} \times @{P} - @{c} = @{Q}$$
        takeaway: Solve for the price first, then use both curves to find and check the quantity.
      - id: frost-report
        title: A reporter's reasoning
        skill: 1
        kind: chain
        prompt: |
          A reporter writes, "A frost cut the supply of oranges, so their price rose. The higher price will cut demand, which will bring the price back to where it began." Supply stays low, and nothing else changes. What is wrong with this reasoning?
        choice:
          right: Buyers move along an unchanged demand curve
          wrong:
            - text: Growers move along an unchanged supply curve
              why: The frost leaves fewer oranges at every price, so supply really does shift.
            - text: Demand shifts left, but by less than supply does
              why: A rise in the price of oranges does not shift their demand curve at all.
            - text: Demand shifts right, since oranges are now scarce
              why: The scarcity is the shift in supply. It does not change what buyers want at any given price.
        steps:
          - title: Test each link for a cause other than the price
            text: |
              The frost is such a cause, so supply shifts left. At the old price there is a shortage, and the price rises.
          - title: Name what the buyers are responding to
            text: |
              They buy fewer oranges only because oranges cost more. That is a fall in quantity demanded, along the same curve.
          - title: See whether the price could fall back
            text: |
              At the old price, buyers would want the old quantity again, and the shortage would return. So the price stays higher.
        takeaway: A shift of one curve causes a move along the other, not a second shift.
      - id: equilibrium-off-the-table
        title: Beyond the prices surveyed
        skill: 2
        kind: chain
        variants:
          - {p: 4, q: 6, A: 100, B: 88, C: 30, D: 38}
          - {p: 10, q: 14, A: 150, B: 130, C: 70, D: 82}
          - {p: 5, q: 8, A: 90, B: 84, C: 20, D: 35}
        let:
          b: (A - B) / (q - p)
          d: (D - C) / (q - p)
          P: q + (B - D) / (b + d)
        prompt: |
          A survey of the market for phone cases found these quantities. Demand and supply are both straight lines. What is the equilibrium price?

          | Price | Demanded | Supplied |
          |---|---|---|
          | \$@{p} | @{A} | @{C} |
          | \$@{q} | @{B} | @{D} |
        number:
          answer: P
          unit: $
          slips:
            - value: q + (B - D) / b
              why: That lets buyers alone close the gap, but sellers also offer more as the price rises.
            - value: P - q
              why: That is how far the price must rise from \$@{q}.
        verify: 't = (answer - p) / (q - p); near(A + t * (B - A), C + t * (D - C))'
        steps:
          - title: Measure the gap at the higher price
            text: |
              At \$@{q} there is still a shortage of $@{B} - @{D} = @{B - D}$, so the price must go higher.
          - title: Find how fast the gap closes
            text: |
              Each extra dollar cuts the quantity demanded by $@{A - B}/@{q - p} = @{b}$, and raises the quantity supplied by $@{D - C}/@{q - p} = @{d}$. Together they close it by @{b + d}.
          - title: Raise the price until the gap is gone
            text: |
              The lines are straight, so that rate holds all the way.
              $$P = @{q} + \frac{@{B - D}}{@{b + d}} = @{P}$$
        takeaway: A rising price closes a shortage from both sides at once.
      - id: city-buys-salt
        title: A large new buyer
        skill: 2
        kind: chain
        variants:
          - {a: 300, b: 2, d: 3, G: 50}
          - {a: 400, b: 6, d: 2, G: 40}
          - {a: 500, b: 4, d: 6, G: 90}
        let:
          P: a / (b + d)
          N: (a + G) / (b + d)
        prompt: |
          Private demand for road salt is $Q_d = @{a} - @{b}P$ tons, and supply is $Q_s = @{d}P$, with $P$ in dollars. The city now enters the market, and buys @{G} tons whatever the price. By how much do **private** purchases fall?
        number:
          answer: b * (N - P)
          unit: tons
          slips:
            - value: G
              why: That holds total output fixed, but the higher price draws out more salt.
            - value: d * (N - P)
              why: That is the rise in total output. Private buyers give up the rest of the city's order.
            - value: '0'
              why: Private demand has not shifted, but the higher price moves those buyers along it.
        verify: near(answer / b, (G - answer) / d)
        steps:
          - title: Find the price before the city arrives
            text: |
              From $@{a} - @{b}P = @{d}P$,
              $$P = \frac{@{a}}{@{b + d}} = @{P}$$
          - title: Add the city's order at every price
            text: |
              Total demand becomes $@{a + G} - @{b}P$, so
              $$P = \frac{@{a + G}}{@{b + d}} = @{N}$$
          - title: Move private buyers along their own curve
            text: |
              They buy @{b} tons less for each extra dollar.
              $$@{b}(@{N} - @{P}) = @{b * (N - P)}\ \text{tons}$$
              The city's other @{d * (N - P)} tons come from new output.
        takeaway: A new buyer is served partly by extra output and partly by pricing out other buyers.
  - id: shifts-and-related-goods
    title: Shifts and Related Goods
    cards:
      - title: Follow the crossing point
        text: |
          A shift in **demand** moves price and quantity in the same direction. A shift in **supply** moves them in opposite directions: more supply means a larger quantity at a lower price.

          When both curves shift, work out each effect alone. Where the two agree, the result is certain. Where they conflict, it depends on the sizes of the shifts, and cannot be told from their directions.
        figures:
          - alt: Demand shifts right along a rising supply curve, and the crossing point moves up and to the right.
            plot: |
              x 0..11 "Quantity" bare
              y 0..10 "Price" bare
              axes nogrid height=150
              line 1,7 7,1 "D_1" at=6.5
              line 3,9 10,2 "D_2" dashed at=9.5
              line 1,1 9,9 "S" at=8.5
              point 4,4
              point 6,6
      - title: The sign names the good
        text: |
          An **elasticity** divides the percentage change in quantity by the percentage change in its cause, with other things fixed.

          **Income elasticity** is negative for an **inferior** good, and positive for a **normal** one. A normal good is a **necessity** below 1, and a **luxury** above 1.

          **Cross-price elasticity** uses another good's price. It is positive for **substitutes**, and negative for **complements**. If a 10% rise in the price of butter lifts margarine purchases by 4%, it is $4/10 = 0.4$. For small changes, the effects of several causes add.
    problems:
      - id: classify-by-response
        title: Four goods in a shopping study
        skill: 6
        prompt: |
          A study records how purchases respond to one change at a time. Match each finding to what it shows about the good.
        match:
          - left: Income falls 5%, purchases rise 2%
            right: An inferior good
            why: Its income elasticity is $-0.4$, so people turn to it when they are poorer.
          - left: Income falls 5%, purchases fall 9%
            right: A luxury
            why: Its income elasticity is 1.8, which is above 1.
          - left: Tea's price falls 5%, purchases fall 2%
            right: A substitute for tea
            why: Its cross-price elasticity is 0.4, as buyers leave it for cheaper tea.
          - left: Tea's price falls 5%, purchases rise 3%
            right: A complement to tea
            why: Its cross-price elasticity is $-0.6$, as it is bought along with the extra tea.
        steps:
          - title: Give every change its sign
            text: |
              Each cause is a fall, so each elasticity has $-5$ underneath.
          - title: Classify the responses to income
            text: |
              A negative result marks an inferior good, and one above 1 marks a luxury.
              $$\frac{2}{-5} = -0.4, \quad \frac{-9}{-5} = 1.8$$
          - title: Classify the responses to the price of tea
            text: |
              A positive result marks a substitute, and a negative one a complement.
              $$\frac{-2}{-5} = 0.4, \quad \frac{3}{-5} = -0.6$$
        takeaway: Keep the signs in income and cross-price elasticities, since they say what kind of good it is.
      - id: explain-the-move
        title: Working back to the cause
        skill: 3
        variants:
          - {q: 7, p: 7, key: dup}
          - {q: 3, p: 7, key: sdown}
          - {q: 7, p: 3, key: sup}
          - {q: 3, p: 3, key: ddown}
        prompt: |
          The market for almonds has a falling demand curve and a rising supply curve, which are not drawn. Its equilibrium moves from J to K. Which event, on its own, could explain this?
        figures:
          - alt: 'Point K has a @{p > 5 ? "higher" : "lower"} price and a @{q > 5 ? "larger" : "smaller"} quantity than point J.'
            plot: |
              x 0..10 "Quantity" bare
              y 0..10 "Price" bare
              axes nogrid height=140
              guide 5,5
              guide @{q},@{p}
              point 5,5 "J" above-right
              point @{q},@{p} "K" above-right
        choice:
          pick: key
          options:
            - id: dup
              text: A study praises almonds as healthy
              why: That increases demand, which raises both price and quantity.
            - id: ddown
              text: Cashews, a substitute, get cheaper
              why: That decreases demand, which lowers both price and quantity.
            - id: sup
              text: A new harvester cuts growers' costs
              why: That increases supply, which lowers the price and raises the quantity.
            - id: sdown
              text: Water for the orchards costs more
              why: That decreases supply, which raises the price and lowers the quantity.
        verify: 'answer == (p + q != 10 ? (p + q > 10 ? "dup" : "ddown") : (q - p > 0 ? "sup" : "sdown"))'
        steps:
          - title: Compare the directions of the two changes
            text: |
              The price @{p > 5 ? "rises" : "falls"} and the quantity @{q > 5 ? "rises" : "falls"}, so J and K lie on a line that slopes @{p == q ? "up" : "down"}.
          - title: Decide which curve stayed still
            text: |
              Both points are on the curve that did not move, which must be @{p == q ? "supply" : "demand"}. So @{p == q ? "demand" : "supply"} shifted to the @{q > 5 ? "right" : "left"}.
          - title: Find an event that causes that shift
            text: |
              @{p == q ? (q > 5 ? "Good news about health makes buyers want more" : "A cheaper substitute makes buyers want fewer") : (q > 5 ? "Cheaper harvesting makes growers offer more" : "Costlier water makes growers offer fewer")} almonds at every price.
        takeaway: Price and quantity move together when demand shifts, and apart when supply shifts.
      - id: chain-across-markets
        title: From one market to another
        skill: 3
        kind: chain
        prompt: |
          The chips used in game consoles become cheaper. Consoles and controllers are complements, and controllers use none of these chips. Order the effects so that each causes the next.
        order:
          - text: The supply of consoles shifts right
            why: A cheaper input acts directly on the firms that use it.
          - text: The price of consoles falls
            why: The extra supply leaves consoles unsold at the old price.
          - text: The demand for controllers shifts right
            why: Buyers respond to the lower price of a complement.
          - text: The price of controllers rises
            why: The extra demand causes a shortage at the old price.
          - text: Controller makers move up their supply curve
            why: Their costs have not changed, so only a higher price draws out more.
        steps:
          - title: Start in the market that uses the input
            text: |
              Lower costs increase the supply of consoles, which pushes their price down.
          - title: Cross to the related good
            text: |
              Cheaper consoles mean more owners, who want more controllers at any price.
          - title: Let the second market adjust
            text: |
              Buyers bid up the price of controllers, and their makers respond with a larger quantity.
        takeaway: A supply shift in one market reaches a related market as a demand shift, by way of the price.
      - id: two-shifts-at-once
        title: Two changes in one year
        skill: 3
        kind: chain
        variants:
          - {inc: rise, cost: rises, D: -1, S: -1, key: qdown}
          - {inc: fall, cost: rises, D: 1, S: -1, key: pup}
          - {inc: rise, cost: falls, D: -1, S: 1, key: pdown}
          - {inc: fall, cost: falls, D: 1, S: 1, key: qup}
        prompt: |
          Instant noodles have an income elasticity of $-0.5$, and curves with the usual slopes. In one year, buyers' incomes @{inc} and the cost of making noodles @{cost}. Which change in the equilibrium is **certain**?
        choice:
          pick: key
          options:
            - id: pup
              text: The price rises
              why: With both curves moving, that is certain only if demand increases and supply decreases.
            - id: pdown
              text: The price falls
              why: With both curves moving, that is certain only if demand decreases and supply increases.
            - id: qup
              text: The quantity rises
              why: With both curves moving, that is certain only if demand and supply both increase.
            - id: qdown
              text: The quantity falls
              why: With both curves moving, that is certain only if demand and supply both decrease.
        verify: 'u = inc == "rise" ? -1 : 1; v = cost == "rises" ? -1 : 1; answer == ((3 * u - v) * (u - 3 * v) > 0 ? (u - v > 0 ? "pup" : "pdown") : (u + v > 0 ? "qup" : "qdown"))'
        steps:
          - title: Use the elasticity to move demand
            text: |
              The negative sign marks an inferior good, so demand shifts @{D > 0 ? "right" : "left"} when incomes @{inc}. Alone, that @{D > 0 ? "raises" : "lowers"} both price and quantity.
          - title: Use the cost to move supply
            text: |
              Supply shifts @{S > 0 ? "right" : "left"}. Alone, that @{S > 0 ? "lowers the price and raises" : "raises the price and lowers"} the quantity.
          - title: Keep the effect on which they agree
            text: |
              Both push the @{D == S ? "quantity" : "price"} @{D > 0 ? "up" : "down"}. The @{D == S ? "price" : "quantity"} could go either way, depending on the sizes of the shifts.
        takeaway: When both curves shift, their directions settle either the price or the quantity, but not both.
      - id: forecast-bus-trips
        title: Forecasting bus trips
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 2, c: 10, d: 3, m: 3, g: 8}
          - {a: 4, b: 2, c: 5, d: 1, m: 6, g: 4}
          - {a: 10, b: 3, c: 8, d: 2, m: 2, g: 6}
        let:
          I: -b / a
          X: d / c
        prompt: |
          On its own, a rise of @{a}% in a town's income cuts bus trips by @{b}%. On its own, a rise of @{c}% in the price of gasoline adds @{d}% to them. Next year, income will rise @{m}% and gasoline @{g}%, with fares fixed. Using constant elasticities and adding the effects, what is the percentage change in trips? Give a fall as negative.
        number:
          answer: I * m + X * g
          decimals: 1
          unit: '%'
          slips:
            - value: -I * m + X * g
              why: That treats bus trips as a normal good, but higher income reduces them.
            - value: m / I + g / X
              why: That turns both elasticities upside down. The change in quantity goes on top.
        verify: near(answer, [-b, d] * inv([[a, 0], [0, c]]) * [m, g])
        steps:
          - title: Find the response to 1% more income
            text: |
              The income elasticity is negative, so bus trips are inferior here.
              $$\frac{-@{b}}{@{a}} = @{I}$$
          - title: Find the response to 1% costlier gasoline
            text: |
              The cross-price elasticity is positive, since the bus substitutes for driving.
              $$\frac{@{d}}{@{c}} = @{X}$$
          - title: Scale each to next year's change
            text: |
              The two pull in opposite directions. In percent,
              $$@{I} \times @{m} + @{X} \times @{g} = @{fix(I * m + X * g, 1)}$$
        takeaway: An elasticity times the percentage change in its cause predicts the percentage change in quantity.
  - id: elasticity-and-revenue
    title: Elasticity and Revenue
    cards:
      - title: The midpoint method
        text: |
          The **price elasticity** of demand or supply is the percentage change in quantity over the percentage change in price. We quote it as a positive number.

          The **midpoint method** divides each change by the average of its two values, so the result is the same in both directions.
          $$E = \frac{\Delta Q / Q_\text{mid}}{\Delta P / P_\text{mid}}$$
          A rise from \$9 to \$11 is 20%. If sales fall from 105 to 95, which is 10%, the elasticity is 0.5.
      - title: Which change wins
        text: |
          **Total revenue** is price times quantity. If demand is **elastic** ($E > 1$), quantity changes by the larger percentage, so a price rise lowers revenue. If it is **inelastic** ($E < 1$), a price rise raises revenue. At $E = 1$, revenue is unchanged.

          Elasticity is not slope. A straight demand line is elastic above its midpoint and inelastic below it, so revenue peaks at the midpoint.
        figures:
          - alt: A straight demand line is elastic on its upper half and inelastic on its lower half, with an elasticity of 1 at its midpoint.
            plot: |
              x 0..11 "Quantity" bare
              y 0..11 "Price" bare
              axes nogrid height=140
              line 0,10 10,0
              point 5,5 "E = 1" above-right
              text 3.6,8.8 "Elastic"
              text 9.4,3.2 "Inelastic"
    problems:
      - id: midpoint-from-graph
        title: Elasticity between two points
        skill: 4
        variants:
          - {p: 4, q: 6, A: 70, B: 30}
          - {p: 2, q: 6, A: 50, B: 30}
          - {p: 3, q: 5, A: 60, B: 40}
        let:
          u: (A - B) / ((A + B) / 2)
          v: (q - p) / ((p + q) / 2)
        prompt: |
          Points J and K on this demand curve for smoothies lie on the grid. By the midpoint method, what is the price elasticity of demand between them, as a positive number?
        figures:
          - alt: J is at @{B} smoothies and @{q} dollars. K is at @{A} smoothies and @{p} dollars.
            plot: |
              x 0..80 "Smoothies" step=10
              y 0..8 "Price ($)" step=1
              line @{B},@{q} @{A},@{p} extend
              point @{B},@{q} "J" above-right
              point @{A},@{p} "K" above-right
        number:
          answer: u / v
          decimals: 2
          slips:
            - value: v / u
              why: That puts the price change on top. Elasticity measures the response of quantity.
            - value: (A - B) / (q - p)
              why: That divides the plain changes, without turning them into percentages.
            - value: (A - B) / A / ((q - p) / p)
              why: That measures both changes from K, in place of from the midpoint.
        verify: near(answer * (q - p) * (A + B), (A - B) * (p + q))
        steps:
          - title: Measure the change in quantity against its average
            text: |
              The quantities are @{B} and @{A}, which average @{(A + B) / 2}.
              $$\frac{@{A - B}}{@{(A + B) / 2}} = @{100 * u}\%$$
          - title: Do the same for the price
            text: |
              The prices are \$@{q} and \$@{p}, which average \$@{(p + q) / 2}.
              $$\frac{@{q - p}}{@{(p + q) / 2}} = @{100 * v}\%$$
          - title: Divide the response by its cause
            text: |
              Quantity changes by the @{u > v ? "larger" : "smaller"} percentage, so demand is @{u > v ? "elastic" : "inelastic"} here.
              $$E = \frac{@{100 * u}}{@{100 * v}} = @{u / v}$$
        takeaway: Elasticity compares percentage changes, each measured from its midpoint.
      - id: bumper-harvest
        title: A harvest and farm revenue
        skill: 5
        kind: chain
        variants:
          - {crop: onions, dir: larger, s: 1, n: 4, E: 0.4, key: dd}
          - {crop: raspberries, dir: larger, s: 1, n: 6, E: 1.5, key: du}
          - {crop: potatoes, dir: smaller, s: -1, n: 3, E: 0.5, key: uu}
        prompt: |
          The weather makes this year's harvest of @{crop} @{n}% @{dir}, and all of it is sold. Demand has not shifted, and its price elasticity is @{E}. What happens to the price and to growers' total revenue?
        choice:
          pick: key
          options:
            - id: dd
              text: Price falls, and revenue falls
              why: That follows from a larger harvest when demand is inelastic.
            - id: du
              text: Price falls, and revenue rises
              why: That follows from a larger harvest when demand is elastic.
            - id: uu
              text: Price rises, and revenue rises
              why: That follows from a smaller harvest when demand is inelastic.
            - id: ud
              text: Price rises, and revenue falls
              why: That follows from a smaller harvest when demand is elastic.
        verify: 'Q = 1 + s * n / 100; P = Q^(-1 / E); answer == (P < 1 ? (P * Q < 1 ? "dd" : "du") : (P * Q > 1 ? "uu" : "ud"))'
        steps:
          - title: Move along the demand curve
            text: |
              For buyers to want a @{dir} quantity, the price must @{s > 0 ? "fall" : "rise"}.
          - title: Find how far the price must move
            text: |
              Divide the percentage change in quantity by the elasticity.
              $$\frac{@{n}\%}{@{E}} = @{n / E}\%$$
          - title: See which change is larger
            text: |
              Revenue follows the @{E < 1 ? "price" : "quantity"}, which moves by the larger percentage. So it @{key == "dd" ? "falls" : "rises"}.
        takeaway: Revenue moves with the price when demand is inelastic, and with the quantity when it is elastic.
      - id: most-revenue
        title: The most that a ferry can collect
        skill: 5
        variants:
          - {H: 12, N: 600, p: 10}
          - {H: 16, N: 400, p: 4}
          - {H: 8, N: 400, p: 6}
        let:
          q: N * (1 - p / H)
          M: H * N / 4
        prompt: |
          A ferry with plenty of room faces this daily demand line, whose ends lie on the grid. It now charges \$@{p}. By how much could it **raise** its daily revenue by choosing the best single fare?
        figures:
          - alt: Demand runs straight from @{H} dollars at no riders to a zero fare at @{N} riders. The current point is at @{q} riders and @{p} dollars.
            plot: |
              x 0..700 "Riders" step=100
              y 0..18 "Fare ($)" step=2
              line 0,@{H} @{N},0
              point @{round(q)},@{p} "Now" above-right
        number:
          answer: round(M - p * q, 2)
          unit: $
          slips:
            - value: M
              why: That is the greatest revenue, before subtracting what it collects now.
            - value: H * N / 2 - p * q
              why: That collects the whole area under demand, which no single fare can do.
        verify: 'R(f) = f * N * (1 - f / H); near(answer, R(argmax(R, 0, H)) - R(p))'
        steps:
          - title: Find what it collects now
            text: |
              At this fare, @{q} people ride.
              $$\$@{p} \times @{q} = \$@{p * q}$$
          - title: Find where revenue stops growing
            text: |
              The ferry is on the @{p > H / 2 ? "elastic half of the line, where cutting" : "inelastic half of the line, where raising"} the fare adds revenue. That lasts until the midpoint, at \$@{H / 2} and @{N / 2} riders.
          - title: Compare the two revenues
            text: |
              In dollars, the gain is
              $$@{H / 2} \times @{N / 2} - @{p * q} = @{M - p * q}$$
        takeaway: On a straight demand line, moving the price toward the midpoint raises revenue.
      - id: elasticity-from-receipts
        title: Elasticity from a museum's receipts
        skill: 4
        kind: chain
        variants:
          - {p: 4, q: 12, R: 400, S: 720}
          - {p: 6, q: 10, R: 840, S: 600}
          - {p: 15, q: 25, R: 1800, S: 2000}
        let:
          A: R / p
          B: S / q
          u: 2 * (A - B) / (A + B)
          v: 2 * (q - p) / (p + q)
        prompt: |
          A museum raises its ticket price from \$@{p} to \$@{q}. As a result, its daily **revenue** goes from \$@{R} to \$@{S}. By the midpoint method, what is the price elasticity of demand, as a positive number?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: u / v}
          wrong:
            - value: 2 * abs(S - R) / (S + R) / v
              why: That uses the change in revenue, in place of the change in tickets sold.
            - value: v / u
              why: That divides the percentage change in price by the one in quantity.
            - value: (A - B) / A / ((q - p) / p)
              why: That measures the changes from the starting values, not from the midpoints.
        verify: 'k = answer * (q - p) / (q + p); near(q * R / p * (1 - k) / (1 + k), S)'
        steps:
          - title: Recover the tickets sold
            text: |
              Revenue over price gives $@{R}/@{p} = @{A}$ before, and $@{S}/@{q} = @{B}$ after.
          - title: Find both changes from their midpoints
            text: |
              For the quantity and then the price,
              $$\frac{@{A - B}}{@{(A + B) / 2}} = @{u}, \quad \frac{@{q - p}}{@{(p + q) / 2}} = @{v}$$
          - title: Divide, and check against the revenue
            text: |
              $$E = \frac{@{u}}{@{v}} = @{u / v}$$
              That is @{u < v ? "below" : "above"} 1, which fits a price rise that @{u < v ? "raised" : "lowered"} revenue.
        takeaway: Turn revenue into quantity before finding an elasticity, and use the revenue's direction as a check.
      - id: price-to-save-water
        title: A price that saves water
        skill: 4
        kind: chain
        variants:
          - {A: 105, B: 95, E: 0.25, p: 4}
          - {A: 220, B: 180, E: 0.4, p: 6}
          - {A: 86, B: 74, E: 0.3, p: 3}
        let:
          u: 2 * (A - B) / (A + B)
          v: u / E
          P: p * (2 + v) / (2 - v)
        prompt: |
          A city charges \$@{p} for a thousand gallons of water. It wants to cut daily use from @{A} to @{B} million gallons. Over that range, the price elasticity of demand is @{E} by the midpoint method. What new price does it need?
        number:
          answer: P
          decimals: 2
          unit: $
          slips:
            - value: p * (1 + v)
              why: That applies the percentage to the old price. The midpoint method applies it to the average of the two prices.
            - value: p * (2 + u * E) / (2 - u * E)
              why: That multiplies by the elasticity. With inelastic demand, the price must change by more than the quantity.
        verify: near((A - B) / (A + B) / ((answer - p) / (answer + p)), E)
        steps:
          - title: Express the cut as a midpoint change
            text: |
              The average use is @{(A + B) / 2} million gallons.
              $$\frac{@{A - B}}{@{(A + B) / 2}} = @{u}$$
          - title: Find the price change that causes it
            text: |
              Use responds weakly, so the price must change by more.
              $$\frac{@{u}}{@{E}} = @{v}$$
          - title: Write that change with the unknown price
            text: |
              The rise is that share of the average price.
              $$P - @{p} = @{v} \times \frac{P + @{p}}{2}$$
          - title: Gather the terms in the new price
            text: |
              Expanding gives $P - @{p} = @{v / 2}P + @{v * p / 2}$.
              $$P = \frac{@{p + v * p / 2}}{@{1 - v / 2}} = @{fix(P, 2)}$$
        takeaway: The less elastic the demand, the larger the price rise needed for a given cut in use.
