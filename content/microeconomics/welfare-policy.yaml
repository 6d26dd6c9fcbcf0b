skills:
  - Measure consumer and producer surplus
  - Work out the effects of a price ceiling or floor
  - Split a tax's burden between buyers and sellers
  - Find a tax's revenue and deadweight loss
  - Find imports or exports at a world price
  - Total the gains and losses from a tariff
lessons:
  - id: surplus-and-controls
    title: Surplus and Price Controls
    cards:
      - title: What each side gains
        text: |
          **Consumer surplus** is what buyers would be willing to pay, minus what they do pay. It is the area under demand and above the price.

          **Producer surplus** is the price received minus the cost of supplying each unit. It is the area above supply and under the price.

          Count only units that are traded. Here each area is a triangle 4 units wide and \$4 tall, worth $\tfrac12 \times 4 \times 4 = 8$ dollars.
        figures:
          - alt: Demand falls from 9 dollars and supply rises from 1 dollar. They cross at 4 units and 5 dollars, with consumer surplus above that price and producer surplus below.
            plot: |
              x 0..8 "Quantity" step=2
              y 0..10 "Price ($)" ticks=1,5,9
              axes nogrid height=150
              polygon 0,5 4,5 0,9 "CS" fill blue
              polygon 0,5 4,5 0,1 "PS" fill orange
              line 0,9 7,2 "D" blue at=6.5
              line 0,1 7,8 "S" orange at=6.5
      - title: When the law sets the price
        text: |
          A **price ceiling** is a legal maximum. It binds only below the equilibrium price, where it causes a **shortage**. A **price floor** is a legal minimum. It binds only above the equilibrium, where it causes **excess supply**.

          Nobody is forced to trade, so the smaller of the two quantities is sold. If buyers want 90 and sellers offer 60, then 60 are sold and the shortage is 30. The gains lost on trades that no longer happen are a **deadweight loss**.
    problems:
      - id: four-ticket-buyers
        title: Four friends and a ticket price
        skill: 1
        variants:
          - {V: [70, 55, 45, 20], p: 40, n: 3}
          - {V: [90, 65, 40, 35], p: 50, n: 2}
          - {V: [60, 48, 32, 15], p: 25, n: 3}
        let:
          T: sum(V[1:n])
        prompt: |
          Four friends would pay at most \$@{V[1]}, \$@{V[2]}, \$@{V[3]} and \$@{V[4]} for one concert ticket each. Tickets cost \$@{p}. What is their total consumer surplus?
        number:
          answer: T - n * p
          unit: $
          slips:
            - value: sum(V) - 4 * p
              why: That makes all four buy. Anyone who values a ticket below its price stays home and loses nothing.
            - value: T
              why: That is what the tickets are worth to their buyers, before paying for them.
        verify: answer == sum(map(V, f(v) = max(0, v - p)))
        steps:
          - title: Decide who buys
            text: |
              Only @{n} of the friends value a ticket above \$@{p}.
          - title: Total what the tickets are worth to them
            text: |
              Their limits add up to \$@{T}.
          - title: Take away what they pay
            text: |
              Each pays the same price, whatever their own limit. In dollars,
              $$@{T} - @{n} \times @{p} = @{T - n * p}$$
        takeaway: Consumer surplus adds value minus price over only those who buy.
      - id: growers-surplus
        title: What flower growers gain
        skill: 1
        variants:
          - {H: 16, L: 2, P: 8, Q: 40}
          - {H: 14, L: 4, P: 12, Q: 50}
          - {H: 18, L: 6, P: 10, Q: 40}
        prompt: |
          This market for bouquets is in equilibrium. The lines meet each other and the price axis on the grid. What is the producer surplus?
        figures:
          - alt: Demand falls from @{H} dollars and supply rises from @{L} dollars. They cross at @{Q} bouquets and @{P} dollars.
            plot: |
              x 0..70 "Bouquets" step=10
              y 0..20 "Price ($)" step=2
              axes height=200
              fn @{H} - @{(H - P) / Q}*x "D" at=64
              fn @{L} + @{(P - L) / Q}*x "S" at=64
              point @{Q},@{P}
        choice:
          show: '\$@{it}'
          right: {value: (P - L) * Q / 2}
          wrong:
            - value: (H - P) * Q / 2
              why: That is the triangle above the price, which belongs to the buyers.
            - value: P * Q
              why: That is the growers' revenue, before the cost of supplying the bouquets.
            - value: (H - L) * Q / 2
              why: That is the whole area between the curves, which buyers and sellers share.
        verify: near(answer, P * Q - integrate(f(q) = L + (P - L) * q / Q, 0, Q))
        steps:
          - title: Read the equilibrium
            text: |
              The lines cross at @{Q} bouquets and \$@{P}.
          - title: Outline the sellers' gain
            text: |
              Supply shows each bouquet's cost. The gain starts at $@{P} - @{L} = @{P - L}$ dollars, and shrinks to zero on the last one sold.
          - title: Find the area of that triangle
            text: |
              The average gain is half of the largest one.
              $$\tfrac12 \times @{Q} \times \$@{P - L} = \$@{(P - L) * Q / 2}$$
        takeaway: Producer surplus lies between the price and the supply curve.
      - id: does-the-control-bind
        title: A legal limit on a price
        skill: 2
        variants:
          - {law: maximum, p: 14, key: short}
          - {law: minimum, p: 14, key: none}
          - {law: minimum, p: 26, key: extra}
        prompt: |
          Demand for firewood is $Q_d = 100 - 2P$ bundles and supply is $Q_s = 3P$, with $P$ in dollars. A law sets a **@{law}** price of \$@{p}. What is the result?
        choice:
          pick: key
          options:
            - id: short
              text: A shortage of 30 bundles
              why: A shortage needs a legal maximum that holds the price below the equilibrium.
            - id: extra
              text: An excess supply of 30 bundles
              why: Excess supply needs a legal minimum that holds the price above the equilibrium.
            - id: none
              text: The market still clears
              why: That needs the equilibrium price of \$20 to be legal, and this law forbids it.
            - id: half
              text: A shortage of 18 bundles
              why: That is the size of the change in quantity supplied between \$20 and \$@{p}, not a gap between buyers and sellers.
            - id: part
              text: An excess supply of 12 bundles
              why: That is the size of the change in quantity demanded between \$20 and \$@{p}, not a gap between buyers and sellers.
        verify: 'z = root("100 - 5*x", 0, 50); r = law == "maximum" ? min(z, p) : max(z, p); g = round(100 - 5 * r); answer == (g == 30 ? "short" : (g == -30 ? "extra" : "none"))'
        steps:
          - title: Find where the market would settle alone
            text: |
              Setting $100 - 2P = 3P$ gives $P = 20$.
          - title: Check whether the law allows that price
            text: |
              A @{law} of \$@{p} @{key == "none" ? "allows it, so the price stays at" : "forbids it, so the price is held at"} \$@{key == "none" ? 20 : p}.
          - title: Compare the two quantities at the actual price
            text: |
              Buyers want @{key == "none" ? 60 : 100 - 2 * p} bundles and sellers offer @{key == "none" ? 60 : 3 * p}, so @{key == "none" ? "the market clears" : (key == "short" ? "there are 30 too few" : "30 go unsold")}.
        takeaway: A price control matters only if it makes the equilibrium price illegal.
      - id: cost-of-price-support
        title: Supporting the price of honey
        skill: 2
        kind: chain
        variants:
          - {a: 200, b: 10, d: 15, c: 50, F: 12}
          - {a: 160, b: 5, d: 10, c: 20, F: 16}
          - {a: 300, b: 20, d: 30, c: 100, F: 11}
        let:
          D: a - b * F
          S: d * F - c
          P: (a + c) / (b + d)
        prompt: |
          Daily demand for honey is $Q_d = @{a} - @{b}P$ jars, and supply is $Q_s = @{d}P - @{c}$, with $P$ in dollars. The government sets a floor of \$@{F}, and buys every unsold jar at that price. What does it spend each day?
        number:
          answer: F * (S - D)
          unit: $
          slips:
            - value: F * S
              why: That buys the whole output, but consumers still take @{D} jars.
            - value: F * (S - (a - b * P))
              why: That buys only the extra output, and misses the jars that consumers stop buying.
            - value: (F - P) * (S - D)
              why: That pays only the rise in price on each jar. The government pays the full price.
        verify: near(answer + F * (a - b * F), F * (d * F - c))
        steps:
          - title: Find each side's quantity at the floor
            text: |
              Both respond to the price of \$@{F}.
              $$Q_d = @{a} - @{b} \times @{F} = @{D}$$
              $$Q_s = @{d} \times @{F} - @{c} = @{S}$$
          - title: Find what is left over
            text: |
              Sellers offer $@{S} - @{D} = @{S - D}$ more jars than consumers want, so the floor binds.
          - title: Buy the excess
            text: |
              Each jar costs the government the full floor price.
              $$@{S - D} \times \$@{F} = \$@{F * (S - D)}$$
        takeaway: A price support must buy both the extra output and the purchases that consumers drop.
      - id: surplus-under-ceiling
        title: Buyers under a ceiling
        skill: 2
        kind: chain
        variants:
          - {H: 16, b: 0.2, L: 2, d: 0.2, C: 6}
          - {H: 18, b: 0.2, L: 2, d: 0.2, C: 8}
          - {H: 18, b: 0.2, L: 4, d: 0.1, C: 6}
        let:
          Q: round((C - L) / d)
          V: H - b * Q
          W: round((H - C) / b)
        prompt: |
          A ceiling of \$@{C} is placed on this market for bike rentals. The rentals on offer go to the buyers who value them most, with no time lost in line. What is the consumer surplus? The points needed lie on the grid.
        figures:
          - alt: Demand falls from @{H} dollars, through @{V} dollars at @{Q} rentals, to the ceiling at @{W} rentals. Supply rises from @{L} dollars, and meets the ceiling at @{Q} rentals.
            plot: |
              x 0..70 "Rentals" step=10
              y 0..20 "Price ($)" step=2
              axes height=200
              fn @{H} - @{b}*x "D" at=12
              fn @{L} + @{d}*x "S" at=64
              hline @{C} "Ceiling"
        number:
          answer: (H + V - 2 * C) / 2 * Q
          unit: $
          slips:
            - value: (H - C) * W / 2
              why: That serves everyone who wants a rental at the ceiling, but only @{Q} are offered.
            - value: (H - C) * Q / 2
              why: That uses a triangle, but even the last buyer served values a rental above the ceiling.
        verify: near(answer, integrate(f(q) = H - b * q - C, 0, root(g(s) = L + d * s - C, 0, 70)))
        steps:
          - title: Find how many rentals take place
            text: |
              At \$@{C}, buyers want @{W} but sellers offer only @{Q}.
          - title: Find the first and last buyers' gains
            text: |
              Demand starts at \$@{H}, and is down to \$@{V} at rental @{Q}. After paying, those buyers gain \$@{H - C} and \$@{V - C}.
          - title: Add the gains in between
            text: |
              The area is a trapezoid, so multiply the average gain by the rentals. In dollars,
              $$\frac{@{H - C} + @{V - C}}{2} \times @{Q} = @{(H + V - 2 * C) / 2 * Q}$$
        takeaway: Under a binding ceiling, consumer surplus stops at the quantity supplied.
  - id: taxes
    title: Who Pays a Tax
    cards:
      - title: A tax is a wedge
        text: |
          A tax of $t$ on each unit separates the price that buyers pay from the price that sellers keep:
          $$P_b = P_s + t$$
          Put $P_b$ into demand and $P_s$ into supply, and set the quantities equal. The result is the same whichever side sends in the money.

          Each side's **burden** is the change in its own price. The **less elastic** side bears more. If supply is twice as elastic as demand, buyers bear twice as much as sellers.
      - title: Revenue and deadweight loss
        text: |
          The government collects the tax times the quantity **still sold**. Buyers and sellers lose more than that, since some worthwhile trades stop. With straight curves, this **deadweight loss** is a triangle:
          $$\text{DWL} = \tfrac12 \times t \times \Delta Q$$
          A \$4 tax that cuts sales from 50 to 30 raises \$120, and has a deadweight loss of \$40.
        figures:
          - alt: A tax opens a gap between 8 dollars on demand and 4 dollars on supply at 30 units. Revenue is the rectangle to its left, and deadweight loss the triangle to its right.
            plot: |
              x 0..70 "Quantity" step=10
              y 0..12 "Price ($)" step=2
              axes nogrid
              polygon 0,4 30,4 30,8 0,8 "Revenue" fill green
              polygon 30,4 50,6 30,8 fill red
              text 37,6 "DWL"
              line 0,11 70,4 "D" blue at=65
              line 0,1 70,8 "S" orange at=65
    problems:
      - id: who-bears-it
        title: The law and the burden
        skill: 3
        variants:
          - {who: sellers, D: 0.3, S: 1.5, key: buyers}
          - {who: buyers, D: 2, S: 0.5, key: sellers}
          - {who: sellers, D: 0.6, S: 0.6, key: equal}
        prompt: |
          In a competitive market, the price elasticity of demand is @{D} and that of supply is @{S}. A small tax on each unit is collected from the **@{who}**. Who bears its burden?
        choice:
          pick: key
          options:
            - id: buyers
              text: Both sides, but mostly buyers
              why: That needs demand to be less elastic than supply.
            - id: sellers
              text: Both sides, but mostly sellers
              why: That needs supply to be less elastic than demand.
            - id: equal
              text: Both sides, in equal shares
              why: That needs the two elasticities to be equal.
            - id: law
              text: Only the side that sends it in
              why: The market price adjusts, and passes part of the tax to the other side.
        verify: 'r = root(f(z) = -D * z - S * (z - 1), 0, 1); answer == (near(r, 0.5) ? "equal" : (r > 0.5 ? "buyers" : "sellers"))'
        steps:
          - title: Ask what must stay equal after the tax
            text: |
              Buyers and sellers must cut their quantities by the same amount, whoever sends in the money.
          - title: Compare how easily each side cuts back
            text: |
              @{D == S ? "They respond equally, so their prices must move equally far" : (D < S ? "Buyers respond less, so their price must move further" : "Sellers respond less, so their price must move further")} to bring about that cut.
          - title: Put a number on the split
            text: |
              The buyers' share is the elasticity of supply over the sum of the two.
              $$\frac{@{S}}{@{D} + @{S}} \approx @{fix(100 * S / (D + S), 0)}\%$$
        takeaway: Elasticities decide who bears a tax, and the law decides only who hands it over.
      - id: revenue-from-graph
        title: Revenue from a tax on car washes
        skill: 4
        variants:
          - {H: 18, L: 2, t: 4}
          - {H: 18, L: 2, t: 8}
          - {H: 16, L: 4, t: 4}
        let:
          Z: (H - L) / 0.4
          Q: (H - L - t) / 0.4
          B: H - 0.2 * Q
        prompt: |
          The graph shows a market for car washes with no tax. A tax of \$@{t} on each wash is now introduced. How much revenue does it raise? The points needed lie on the grid.
        figures:
          - alt: Demand starts at @{H} dollars and falls 2 dollars for every 10 washes. Supply starts at @{L} dollars and rises 2 dollars for every 10 washes.
            plot: |
              x 0..60 "Washes" step=10
              y 0..20 "Price ($)" step=2
              axes height=200
              fn @{H} - 0.2*x "D" at=55
              fn @{L} + 0.2*x "S" at=55
        number:
          answer: t * Q
          unit: $
          slips:
            - value: t * Z
              why: That taxes the original @{Z} washes, but the tax reduces sales.
            - value: t * Q / 2
              why: That counts only the rise in the buyers' price. The fall in the sellers' price is collected too.
        verify: 'q = answer / t; near(H - 0.2 * q, L + 0.2 * q + t)'
        steps:
          - title: Fit the tax between the curves
            text: |
              Move left from the crossing until demand is \$@{t} above supply. That happens at @{Q} washes.
          - title: Read the two prices there
            text: |
              Buyers pay \$@{B} and sellers keep \$@{B - t}. The government takes the difference.
          - title: Collect it on the washes still sold
            text: |
              The @{Z - Q} washes that no longer happen bring in nothing.
              $$\$@{t} \times @{Q} = \$@{t * Q}$$
        takeaway: Tax revenue uses the quantity sold after the tax.
      - id: price-buyers-pay
        title: The price after a tax
        skill: 3
        kind: chain
        variants:
          - {a: 140, b: 2, d: 6, c: 20, t: 4}
          - {a: 200, b: 6, d: 4, c: 40, t: 5}
          - {a: 150, b: 3, d: 6, c: 12, t: 6}
        let:
          P: (a + c) / (b + d)
          B: (a + c + d * t) / (b + d)
        prompt: |
          Demand for bags of charcoal is $Q_d = @{a} - @{b}P$, and supply is $Q_s = @{d}P - @{c}$, with $P$ in dollars. Sellers must now pay a tax of \$@{t} a bag. What price do buyers end up paying?
        number:
          answer: B
          unit: $
          slips:
            - value: P + t
              why: That passes on the whole tax, which would leave sellers offering more than buyers want.
            - value: B - t
              why: That is what sellers keep after paying the tax.
            - value: P + t / 2
              why: That splits the tax equally, but the two sides do not respond equally to price.
        verify: 'q = a - b * answer; near(answer - (q + c) / d, t)'
        steps:
          - title: Write supply in terms of the buyers' price
            text: |
              If buyers pay $P$, sellers keep $P - @{t}$, and that is what they respond to.
              $$Q_s = @{d}(P - @{t}) - @{c}$$
          - title: Clear the market again
            text: |
              Expand, and set this equal to demand.
              $$@{a} - @{b}P = @{d}P - @{c + d * t}$$
              $$P = \frac{@{a + c + d * t}}{@{b + d}} = @{B}$$
          - title: Check the split against the slopes
            text: |
              With no tax, the price was $@{a + c}/@{b + d} = @{P}$. Buyers bear \$@{B - P} and sellers \$@{t - B + P}, so the less responsive side bears more.
        takeaway: With a tax, demand depends on the price paid and supply on the price kept.
      - id: loss-from-receipts
        title: The loss that nobody collects
        skill: 4
        kind: chain
        variants:
          - {P: 10, Q: 500, B: 13, S: 8, R: 2000}
          - {P: 20, Q: 300, B: 22, S: 14, R: 1920}
          - {P: 15, Q: 800, B: 19, S: 13, R: 3900}
        let:
          t: B - S
          N: R / t
        prompt: |
          Before a tax, @{Q} pizzas a day sold at \$@{P}. Now buyers pay \$@{B}, sellers keep \$@{S}, and the tax raises \$@{R} a day. Supply and demand are straight lines. What is the daily deadweight loss?
        number:
          answer: t * (Q - N) / 2
          unit: $
          slips:
            - value: (B - P) * (Q - N) / 2
              why: That is the buyers' part of the loss. Sellers also gained from the sales that stopped.
            - value: t * (Q - N)
              why: That values every lost sale at the full tax, but their gains ranged from that down to zero.
        verify: 'm = (Q + R / (B - S)) / 2; near(answer + R, (B - P) * m + (P - S) * m)'
        steps:
          - title: Recover the size of the tax
            text: |
              It is the gap between the two prices, $@{B} - @{S} = @{t}$ dollars.
          - title: Use the revenue to count the sales
            text: |
              There are $@{R}/@{t} = @{N}$ pizzas still sold, so @{Q - N} sales have been lost.
          - title: Value the lost sales
            text: |
              Their gains ran evenly from \$@{t} down to nothing.
              $$\tfrac12 \times \$@{t} \times @{Q - N} = \$@{t * (Q - N) / 2}$$
        takeaway: Deadweight loss comes from the trades that a tax prevents, not the ones that pay it.
      - id: raising-the-tax
        title: A larger tax on the same market
        skill: 4
        kind: chain
        variants:
          - {t: 2, T: 6, R: 180, L: 10}
          - {t: 3, T: 6, R: 420, L: 30}
          - {t: 2, T: 8, R: 280, L: 20}
        let:
          q: R / t
          c: 2 * L / t
          k: T / t
          N: q + c - k * c
        prompt: |
          In a market with straight supply and demand lines, a tax of \$@{t} a unit raises \$@{R} and causes a deadweight loss of \$@{L}. How much revenue would a tax of \$@{T} raise?
        choice:
          show: '\$@{it}'
          right: {value: T * N}
          wrong:
            - value: k * R
              why: That keeps sales unchanged, but a larger tax stops more trades.
            - value: T * (q - k * c)
              why: That takes the whole fall in sales from the already taxed quantity, not from the untaxed one.
            - value: k^2 * R
              why: It is the deadweight loss that grows with the square of the tax, not the revenue.
        verify: 's = 2 * L / t^2; near(answer / T + s * T, R / t + s * t)'
        steps:
          - title: Find the sales under the present tax
            text: |
              Revenue over the tax gives $@{R}/@{t} = @{q}$ units.
          - title: Use the loss to find the sales prevented
            text: |
              The triangle's area is half the tax times the fall in sales.
              $$\Delta Q = \frac{2 \times @{L}}{@{t}} = @{c}$$
              So @{q + c} units would sell with no tax.
          - title: Scale the fall to the new tax
            text: |
              With straight lines, @{k} times the tax prevents @{k} times the sales.
              $$@{q + c} - @{k} \times @{c} = @{N}$$
          - title: Tax the units that remain
            text: |
              Revenue grows by less than the tax does.
              $$\$@{T} \times @{N} = \$@{T * N}$$
        takeaway: A higher tax shrinks its own base, so revenue does not rise in proportion.
  - id: trade-and-tariffs
    title: World Prices and Tariffs
    cards:
      - title: Trading at the world price
        text: |
          A **small** country can buy or sell any amount at the world price, so with free trade that becomes its own price. Read domestic demand and supply at that price.

          If it is below the no-trade price, the country **imports** the gap. Buyers gain more than sellers lose. If it is above, the country **exports** the gap, and sellers gain more than buyers lose.

          When residents buy 90 tons and local firms make 35, imports are 55 tons.
      - title: What a tariff does
        text: |
          A **tariff** is a tax on imports. While some imports continue, it lifts a small country's price by its full amount. It cannot lift it past the no-trade price.

          Consumers lose the strip between the two prices, out to the demand curve. Producers gain the part left of supply. The government collects the tariff on the remaining imports.

          Two triangles go to nobody. One is the extra cost of making at home what was cheaper abroad. The other is the surplus on purchases given up.
    problems:
      - id: trade-at-world-price
        title: Opening a market to trade
        skill: 5
        variants:
          - {W: 4}
          - {W: 10}
          - {W: 6}
        let:
          D: 80 - 5 * W
          S: 5 * W
        prompt: |
          The graph shows a small country's own demand and supply for cheese. It opens to free trade at a world price of \$@{W} a pound. What does it trade, in thousands of pounds?
        figures:
          - alt: Demand runs from 16 dollars at zero to 80 thousand pounds at a zero price. Supply rises from the origin, and crosses it at 40 thousand pounds and 8 dollars.
            plot: |
              x 0..80 "Thousands of pounds" step=10
              y 0..16 "Price ($)" step=2
              axes height=190
              line 0,16 80,0 "D" at=72
              line 0,0 80,16 "S" at=72
        choice:
          show: 'It @{it > 0 ? "imports" : "exports"} @{abs(it)}'
          right: {value: D - S}
          wrong:
            - value: S - D
              why: That reverses the flow. Goods move toward the place where they would otherwise cost more.
            - value: D - 40
              why: That counts only the change in purchases, but local output changes too.
            - value: 'D > S ? D : -S'
              why: That is one side's whole quantity, but part of it is traded within the country.
        verify: near(answer, root(f(q) = 16 - q / 5 - W, 0, 80) - root(g(q) = q / 5 - W, 0, 80))
        steps:
          - title: Compare the world price with the price at home
            text: |
              Without trade, cheese costs \$8. Trade pulls that @{W < 8 ? "down" : "up"} to \$@{W}.
          - title: Read both curves at the new price
            text: |
              Residents buy @{D} thousand pounds, and local dairies make @{S} thousand.
          - title: Let trade cover the gap
            text: |
              The country @{D > S ? "imports the shortfall" : "exports the excess"}.
              $$@{max(D, S)} - @{min(D, S)} = @{abs(D - S)}$$
        takeaway: Imports or exports are the gap between domestic demand and supply at the world price.
      - id: tariff-areas
        title: Four areas under a tariff
        skill: 6
        prompt: |
          A tariff lifts a small country's price from the world price $P_w$ to $P_t$. Consumers lose areas J, K, L and M. Match each area to what becomes of it.
        figures:
          - alt: Between the two prices, J lies left of supply, K is the triangle under supply, L is the rectangle between the quantities supplied and demanded at the higher price, and M is the triangle under demand.
            plot: |
              x 0..12 "Quantity" bare
              y 0..10 "Price" bare
              axes nogrid height=200
              line 2.5,9.5 11.5,0.5 "D" at=3.5
              line 0,0 9.5,9.5 "S" at=8.5
              line 0,1.5 12,1.5 gray dashed
              line 0,4.3 12,4.3 gray dashed
              line 4.3,1.5 4.3,4.3 gray thin
              line 7.7,1.5 7.7,4.3 gray thin
              ytick 1.5 "P_w"
              ytick 4.3 "P_t"
              text 1.3,3 "J"
              text 3.5,2.4 "K"
              text 6,2.9 "L"
              text 8.5,2.4 "M"
        match:
          - left: Area J
            right: A gain for local producers
            why: It lies above the supply curve and below the new price.
          - left: Area K
            right: Waste from costlier output
            why: Those units now cost more to make at home than they did to import.
          - left: Area L
            right: Revenue for the government
            why: Its height is the tariff, and its width is the remaining imports.
          - left: Area M
            right: Loss from forgone purchases
            why: Those units were worth more than the world price, but are no longer bought.
        steps:
          - title: Follow the extra money that buyers pay
            text: |
              On imports it goes to the government, which is L. On local output it goes to producers, which is J and K together.
          - title: See how much of that the producers keep
            text: |
              Area K is under their supply curve, so it is used up in costs. Only J is extra surplus.
          - title: Account for the buyers who leave
            text: |
              They pay nothing, so nobody receives the surplus M that they lose.
        takeaway: A tariff turns lost consumer surplus into two transfers and two deadweight triangles.
      - id: tariff-that-ends-imports
        title: The tariff that shuts out imports
        skill: 5
        kind: chain
        variants:
          - {W: 10, M: 120, t: 2, N: 80}
          - {W: 20, M: 200, t: 3, N: 125}
          - {W: 15, M: 180, t: 4, N: 100}
        let:
          r: (M - N) / t
        prompt: |
          A small country imports @{M} thousand shirts at the world price of \$@{W}. A tariff of \$@{t} a shirt would cut imports to @{N} thousand. Its demand and supply are straight lines. What would a shirt cost there under a tariff of \$12?
        number:
          answer: W + M / r
          unit: $
          slips:
            - value: W + 12
              why: That is what an imported shirt would cost, but local firms can supply every buyer for less.
            - value: M / r
              why: That is the rise in price that ends imports. It must be added to the world price.
        verify: 'near(answer, min(W + 12, root(f(p) = M + (N - M) * (p - W) / t, 0, 100)))'
        steps:
          - title: Find how imports respond to the price
            text: |
              They are the gap between two straight lines, so each dollar closes it by the same number of thousands.
              $$\frac{@{M} - @{N}}{@{t}} = @{r}$$
          - title: Find the price at which they end
            text: |
              There, local supply meets all of local demand.
              $$@{W} + \frac{@{M}}{@{r}} = @{W + M / r}$$
          - title: Compare that with an import's price
            text: |
              An import would cost \$@{W + 12}, so nobody buys one. Competition among local firms holds the price at \$@{W + M / r}.
        takeaway: A tariff cannot push the domestic price above its no-trade level.
      - id: net-gain-from-exports
        title: A country's gain from exporting
        skill: 5
        kind: chain
        variants:
          - {a: 120, b: 4, d: 2, W: 25}
          - {a: 100, b: 2, d: 3, W: 30}
          - {a: 160, b: 5, d: 3, W: 26}
        let:
          P: a / (b + d)
          Q: d * P
          D: a - b * W
          S: d * W
        prompt: |
          A small country's demand for olive oil is $Q_d = @{a} - @{b}P$ cans, and its supply is $Q_s = @{d}P$, with $P$ in dollars. It opens to free trade at a world price of \$@{W}. By how much does its **total** surplus rise?
        number:
          answer: (W - P) * (S - D) / 2
          unit: $
          slips:
            - value: (W - P) * (Q + S) / 2
              why: That is the producers' gain, much of which is a loss to the country's own consumers.
            - value: W * (S - D)
              why: That is the revenue from exports, before the cost of freeing or making those cans.
        verify: 'z = root(f(p) = a - b * p - d * p, 0, W); near(answer, integrate(g(p) = d * p, z, W) - integrate(h(p) = a - b * p, z, W))'
        steps:
          - title: Find the price without trade
            text: |
              From $@{a} - @{b}P = @{d}P$, it is \$@{P}. The world pays \$@{W - P} more, so the country exports.
          - title: Find the exports
            text: |
              At \$@{W}, firms make @{S} cans and residents buy @{D}, which leaves @{S - D}.
          - title: Keep only the gain that is not a transfer
            text: |
              The higher price on cans sold at home just moves money between residents. The net gain is the triangle between the curves and the world price.
              $$\tfrac12 \times @{S - D} \times \$@{W - P} = \$@{(W - P) * (S - D) / 2}$$
        takeaway: With straight curves, the net gain from trade is half the amount traded times the change in price.
      - id: net-cost-of-tariff
        title: The net cost of a tariff
        skill: 6
        kind: chain
        variants:
          - {W: 20, t: 4, D: 100, E: 90, S: 30, T: 50}
          - {W: 30, t: 6, D: 200, E: 170, S: 60, T: 80}
          - {W: 50, t: 10, D: 150, E: 130, S: 40, T: 56}
        let:
          C: t * (D + E) / 2
          G: t * (S + T) / 2
          R: t * (E - T)
        prompt: |
          A small country puts a tariff on boots. Its demand and supply are straight lines. Counting consumers, producers and the government, how much does the country lose each day?

          | Daily | Free trade | Tariff |
          |---|---|---|
          | Price | \$@{W} | \$@{W + t} |
          | Pairs bought | @{D} | @{E} |
          | Pairs made | @{S} | @{T} |
        number:
          answer: C - G - R
          unit: $
          slips:
            - value: C
              why: That is the consumers' loss, most of which goes to producers and the government.
            - value: C - G
              why: That treats the tariff revenue as lost, but it stays in the country.
            - value: t * (D - E) / 2
              why: That counts the forgone purchases, but not the waste of making more boots at a high cost.
        verify: near(answer, t * (D - E) / 2 + t * (T - S) / 2)
        steps:
          - title: Find what consumers lose
            text: |
              It is the \$@{t} rise times the average of the quantities bought.
              $$@{t} \times \frac{@{D} + @{E}}{2} = @{C}$$
          - title: Find what producers gain
            text: |
              Their strip reaches only as far as the supply curve.
              $$@{t} \times \frac{@{S} + @{T}}{2} = @{G}$$
          - title: Find what the government collects
            text: |
              Only imported pairs pay the tariff.
              $$@{t}(@{E} - @{T}) = @{R}$$
          - title: Set the gains against the loss
            text: |
              In dollars, the part that nobody receives is
              $$@{C} - @{G} - @{R} = @{C - G - R}$$
        takeaway: In a small country, a tariff costs consumers more than producers and the government gain.
