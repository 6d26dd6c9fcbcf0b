skills:
  - Follow spending and income around the circular flow
  - Judge which transactions belong in GDP
  - Build GDP from consumption, investment, government purchases and net exports
  - Measure the value that each producer adds
  - Separate real GDP from the price level with the deflator
  - Compare living standards with real GDP per person
lessons:
  - id: what-gdp-counts
    title: What GDP Counts
    cards:
      - title: Spending becomes income
        text: |
          Households buy goods and services from firms in **product markets**. Firms hire labor, land and capital from households in **factor markets**. Money travels one way around this loop, as shown, while goods and work travel the other way.

          Every dollar spent on final output becomes someone's wages, rent, interest or profit. Profit is whatever is left over, so total spending equals total income. If firms sell \$90 of output and pay \$75 in wages, rent and interest, their owners earn the other \$15.
        figures:
          - alt: Money circles from households to product markets as spending, on to firms as revenue, on to factor markets as factor payments, and back to households as income.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                h [label="Households", pos="0.3,0!"]; f [label="Firms", pos="2.9,0!"]
                p [label="Product markets", pos="1.6,1!"]; m [label="Factor markets", pos="1.6,-1!"]
                h -> p [label="spending"]; p -> f [label="revenue"]
                f -> m [label="payments"]; m -> h [label="income"]
              }
      - title: Leakages and injections
        text: |
          Not all income goes straight back to domestic firms. Saving $S$, net taxes $T$ and imports $M$ **leak** out of the loop. Investment $I$, government purchases $G$ and exports $X$ are **injected** into it.

          Since total income equals total spending, the two totals match:
          $$S + T + M = I + G + X$$
          The separate pairs need not match. If leakages total 50, while investment is 20 and government purchases are 18, exports must be $50 - 20 - 18 = 12$.
      - title: Final, new and made here
        text: |
          **Gross domestic product** (GDP) is the market value of the final goods and services produced inside a country during a period, whoever owns the producer. It leaves out:

          - **intermediate goods**, whose value is already in the final price
          - **used goods**, counted when they were made
          - **stocks, bonds and transfers** such as pensions, which pay for no production
          - **unpaid work** at home, which has no market price

          A service that helps a resale is new output. When a shop buys an old guitar for \$200 and resells it for \$260, GDP rises by \$60.
    problems:
      - id: name-the-flow
        title: Placing a payment in the circular flow
        skill: 1
        variants:
          - {event: A nurse receives her monthly salary, market: factor, thing: labor, who: a household, way: receiving, key: s, arrow: S}
          - {event: A student hands over cash for a haircut, market: product, thing: a finished service, who: a household, way: paying, key: p, arrow: P}
          - {event: A trucking company pays out wages to its drivers, market: factor, thing: labor, who: a firm, way: paying, key: r, arrow: R}
        prompt: |
          The arrows show flows of money. @{event}. Which arrow shows this from the side of the one who is **@{way}**?
        figures:
          - alt: Arrow P runs from households to product markets, Q from product markets to firms, R from firms to factor markets, and S from factor markets to households.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                h [label="Households", pos="0.3,0!"]; f [label="Firms", pos="2.9,0!"]
                p [label="Product markets", pos="1.6,0.9!"]; m [label="Factor markets", pos="1.6,-0.9!"]
                h -> p [label="P"]; p -> f [label="Q"]; f -> m [label="R"]; m -> h [label="S"]
              }
        choice:
          pick: key
          shuffle: false
          options:
            - id: p
              text: Arrow P
              why: P is household spending on finished goods and services. This payment is for hired labor, an input.
            - id: q
              text: Arrow Q
              why: Q is sales revenue arriving at firms, but the one named here is not a firm receiving money.
            - id: r
              text: Arrow R
              why: R is money leaving firms to hire inputs. The question takes the side of a household.
            - id: s
              text: Arrow S
              why: S is income arriving at households. The question takes the side of the payer.
        steps:
          - title: Ask what is being traded
            text: |
              The money pays for @{thing}, which is traded in the @{market} markets.
          - title: Decide whose side you are taking
            text: |
              The one @{way} is @{who}, so the arrow must link that sector with the @{market} markets.
          - title: Follow the money
            text: |
              Money arrows point away from the payer and toward the receiver. The one that shows @{who} @{way} in the @{market} markets is @{arrow}.
        takeaway: Households buy in product markets and sell in factor markets, and firms do the reverse.
      - id: why-left-out
        title: Four things that GDP leaves out
        skill: 2
        prompt: |
          None of these is added to this year's GDP as an item of its own. Match each to the reason.
        match:
          - left: A pizzeria buys tonight's cheese
            right: Part of a final good's price
            why: The cheese is used up in pizzas, and their price already covers it.
          - left: A student buys a friend's old bike
            right: Counted in an earlier year
            why: The bike entered GDP in the year it was built.
          - left: A retiree gets a state pension
            right: Nothing is produced for it
            why: A pension is a transfer. It moves income without buying any output.
          - left: A father paints his own fence
            right: Work with no market sale
            why: His labor is productive, but nobody pays for it, so it has no recorded price.
        steps:
          - title: Ask whether anything was produced
            text: |
              The pension only moves money from taxpayers to a retiree. The other three involve a real good or service.
          - title: Ask when it was produced
            text: |
              The old bike merely changes owners. Counting it again would credit this year with an earlier year's work.
          - title: Ask whether it was sold to a final user
            text: |
              The painting was never sold at all. The cheese was sold, but to a business that passes its cost on in the price of pizza.
        takeaway: GDP counts production that is new, final and sold in a market.
      - id: profit-as-remainder
        title: The missing kind of income
        skill: 1
        variants:
          - {sales: 900, w: 560, r: 70, n: 50}
          - {sales: 640, w: 410, r: 55, n: 35}
          - {sales: 1200, w: 780, r: 90, n: 60}
        prompt: |
          An island has only households and firms. In one year, households buy all of its final output for \$@{sales} million. Firms pay households \$@{w} million in wages, \$@{r} million in rent and \$@{n} million in interest. Households also own the firms.

          What is the island's total income, in millions of dollars?
        number:
          answer: sales
          slips:
            - value: w + r + n
              why: That leaves out profit, which is the income of the firms' owners.
            - value: sales + w + r + n
              why: That adds spending to the incomes it pays for, so the same dollars are counted twice.
            - value: sales - w - r - n
              why: That is profit alone. Wages, rent and interest are income too.
        verify: profit = sales - sum([w, r, n]); near(answer - w - r - n, profit)
        steps:
          - title: Follow the revenue out of the firms
            text: |
              Firms take in \$@{sales} million. Their payments for hired inputs, in millions, are
              $$@{w} + @{r} + @{n} = @{w + r + n}$$
          - title: Account for what is left
            text: |
              The rest is profit, and it belongs to the households that own the firms.
              $$@{sales} - @{w + r + n} = @{sales - w - r - n}$$
          - title: Add every kind of income
            text: |
              $$@{w + r + n} + @{sales - w - r - n} = @{sales}$$
              Income is \$@{sales} million, exactly what was spent on output.
        takeaway: Profit absorbs whatever revenue is not paid out, so total income always equals spending on output.
      - id: car-dealer-week
        title: A car dealer's contribution
        skill: 2
        kind: chain
        variants:
          - {fresh: 32000, paid: 11000, sold: 13500, stock: 4000}
          - {fresh: 28000, paid: 7500, sold: 9000, stock: 6000}
          - {fresh: 41000, paid: 16000, sold: 19200, stock: 5000}
        prompt: |
          This year a US dealer sells a family a new car, made entirely in the US this year, for @{money(fresh, 0)}. It also buys a five-year-old car from one household for @{money(paid, 0)} and resells it to another for @{money(sold, 0)}. The owner then buys @{money(stock, 0)} of shares, paying no fee.

          How much do these events add to this year's US GDP?
        number:
          answer: fresh + sold - paid
          unit: $
          slips:
            - value: fresh + sold
              why: That counts the whole used car. Only the dealer's margin pays for work done this year.
            - value: fresh
              why: The used car is not new output, but the dealer's service in reselling it is.
            - value: fresh + sold - paid + stock
              why: That includes the shares. Buying them changes who owns an asset and produces nothing.
        verify: households = [fresh, sold, -paid]; near(answer, sum(households))
        steps:
          - title: Look for goods made this year
            text: |
              The new car is a final good produced in the US this year, so its whole @{money(fresh, 0)} counts.
          - title: Split the resale into a good and a service
            text: |
              The used car was counted five years ago. The dealer's work of finding a buyer is new, and is worth the margin.
              $$@{commas(sold)} - @{commas(paid)} = @{commas(sold - paid)}$$
          - title: Add only the production
            text: |
              Shares are claims on a company, not output, so they add nothing. In dollars,
              $$@{commas(fresh)} + @{commas(sold - paid)} = @{commas(fresh + sold - paid)}$$
        takeaway: A resale adds only the value of the service that arranged it.
      - id: leakages-balance
        title: Balancing the whole circular flow
        skill: 1
        kind: chain
        variants:
          - {Y: 1000, C: 640, T: 190, G: 220, X: 110, M: 160}
          - {Y: 800, C: 470, T: 170, G: 150, X: 210, M: 180}
          - {Y: 1500, C: 980, T: 260, G: 330, X: 200, M: 250}
        let:
          S: Y - T - C
          L: S + T + M
        prompt: |
          These are one year's flows in an economy, in billions of dollars.

          | Flow | Amount |
          |---|---|
          | Total income | @{Y} |
          | Consumption | @{C} |
          | Net taxes | @{T} |
          | Government purchases | @{G} |
          | Exports | @{X} |
          | Imports | @{M} |

          What is the total of all **injections** into the circular flow, in billions of dollars?
        number:
          answer: L
          slips:
            - value: G + X
              why: That leaves out investment. It is not in the table, but it is still an injection.
            - value: S + T
              why: That matches injections to saving and taxes only. Spending on imports leaks out too.
            - value: T + M
              why: That matches injections to taxes and imports only, and misses the income that is saved.
        verify: invest = root(gap(v) = C + v + G + X - M - Y, 0, Y); near(answer, invest + G + X)
        steps:
          - title: Work from the side that you can complete
            text: |
              Injections are $I + G + X$, but investment is not given. They must equal the leakages $S + T + M$, and saving can be found.
          - title: Find saving
            text: |
              Income that is neither taxed nor consumed is saved.
              $$S = @{Y} - @{T} - @{C} = @{S}$$
          - title: Total the leakages
            text: |
              $$@{S} + @{T} + @{M} = @{L}$$
              So injections are also \$@{L} billion, of which investment is $@{L} - @{G} - @{X} = @{L - G - X}$.
        takeaway: Whatever leaks out as saving, taxes and imports is matched by investment, government purchases and exports.
  - id: adding-it-up
    title: Two Ways to Add It Up
    cards:
      - title: Add up the buyers
        text: |
          The expenditure approach sorts final output by who buys it.
          $$Y = C + I + G + (X - M)$$
          **Consumption** is household spending. **Investment** is new equipment, buildings and homes, plus the change in inventories. **Government purchases** include public employees' pay but not transfers. **Net exports** are exports minus imports.

          With $C = 60$, $I = 18$, $G = 20$, $X = 12$ and $M = 15$, GDP is $60 + 18 + 20 - 3 = 95$.
      - title: Imports and inventories
        text: |
          Imports are subtracted only because $C$, $I$ and $G$ already include spending on foreign goods. A \$50 lamp ordered from abroad adds 50 to consumption and takes 50 from net exports, leaving GDP unchanged.

          Inventories put output in the right year. A table built in December and left unsold counts as inventory investment. When it sells in January, consumption rises and inventory investment is negative, so the table is not counted twice.
      - title: Add up the producers
        text: |
          A firm's **value added** is the value of its output, sold or stocked, minus the materials and services that it buys from other firms and uses up. Wages are not subtracted, since they are paid out of value added. Nor are new machines, which are investment.

          Wool sells for \$10, the yarn spun from it for \$25, and the finished scarf for \$45. The values added sum to the final price:
          $$10 + 15 + 20 = 45$$
        figures:
          - alt: Stacked bars show wool at 10 dollars, all value added; yarn at 25, of which 15 is added; and a scarf at 45, of which 20 is added.
            plot: |
              categories "Wool" "Yarn" "Scarf"
              y 0..50 "Price (dollars)" step=10
              axes stacked
              bars 0 10 25 "Inputs bought"
              bars 10 15 20 "Value added"
    problems:
      - id: sort-the-spending
        title: Sorting purchases into components
        skill: 3
        prompt: |
          Everything below is produced in the US this year. Match each purchase to the part of US GDP that records it.
        match:
          - left: A family buys a newly built house
            right: Investment
            why: A new home is capital that gives shelter for decades, so it is residential investment.
          - left: A family pays for dental care
            right: Consumption
            why: Services bought by resident households are consumption.
          - left: A city pays its firefighters
            right: Government purchases
            why: The city gets a service in return, so this is a purchase and not a transfer.
          - left: A Korean airline buys a jet
            right: Net exports
            why: The buyer is abroad, so the jet is a US export even though it is equipment.
        steps:
          - title: Check first for a foreign buyer
            text: |
              Anything sold abroad is an export, whatever its use. That places the jet.
          - title: Ask whether the government gets something back
            text: |
              Firefighters' pay buys fire protection, which makes it a government purchase.
          - title: Separate the two household purchases
            text: |
              Dental care is ordinary consumption. A new house is the one household purchase that the accounts treat as investment.
        takeaway: The buyer usually decides the component, except that new homes count as investment.
      - id: gdp-from-bars
        title: GDP from a chart of spending
        skill: 3
        variants:
          - {C: 620, I: 170, O: 310, X: 120, M: 150, tr: 110}
          - {C: 500, I: 210, O: 280, X: 190, M: 140, tr: 120}
          - {C: 700, I: 160, O: 350, X: 90, M: 170, tr: 130}
        let:
          G: O - tr
          Y: C + I + G + X - M
        prompt: |
          The chart shows a country's consumption (C), investment (I), total government outlays (Gov), exports (X) and imports (M). Of the outlays, \$@{tr} billion are transfer payments and the rest buy goods and services.

          What is GDP, in billions of dollars?
        figures:
          - alt: In billions of dollars, consumption is @{C}, investment @{I}, government outlays @{O}, exports @{X} and imports @{M}.
            plot: |
              categories "C" "I" "Gov" "X" "M"
              y 0..800 "Billions of dollars" step=200
              bars @{C} @{I} @{O} @{X} @{M} values
        number:
          answer: Y
          slips:
            - value: Y + tr
              why: That counts transfers as purchases. The government receives no output for them.
            - value: Y + M
              why: That leaves imports in. They were produced abroad and must be subtracted.
            - value: Y + 2 * M
              why: That adds imports where they should be subtracted.
        verify: near(answer + M + tr, sum([C, I, O, X]))
        steps:
          - title: Keep only the outlays that buy output
            text: |
              Transfers hand over money without buying anything, so they come out.
              $$G = @{O} - @{tr} = @{G}$$
          - title: Find net exports
            text: |
              Subtracting imports removes the foreign goods hidden in the other bars.
              $$X - M = @{X} - @{M} = @{X - M}$$
          - title: Add the four components
            text: |
              $$\begin{aligned} Y &= @{C} + @{I} + @{G} @{signed(X - M)} \\ &= @{Y} \end{aligned}$$
              GDP is \$@{Y} billion.
        takeaway: Take transfers out of government outlays, and imports out of the total.
      - id: biggest-contributor
        title: Who adds the most to a table
        skill: 4
        variants:
          - {p: [80, 150, 340, 420], key: shop, name: workshop}
          - {p: [90, 260, 370, 450], key: mill, name: sawmill}
          - {p: [160, 230, 350, 400], key: logger, name: logger}
        prompt: |
          A logger, who buys no inputs, sells timber to a sawmill. The sawmill sells boards to a workshop, which sells a table to a store, which sells it to a family. The chart shows each seller's price. No other inputs are bought.

          Which business contributes the most to GDP?
        figures:
          - alt: The logger sells for @{p[1]} dollars, the sawmill for @{p[2]}, the workshop for @{p[3]} and the store for @{p[4]}.
            plot: |
              categories "Logger" "Sawmill" "Workshop" "Store"
              y 0..500 "Selling price (dollars)" step=100
              bars @{p[1]} @{p[2]} @{p[3]} @{p[4]} values
        choice:
          pick: key
          shuffle: false
          options:
            - id: logger
              text: The logger
              why: All \$@{p[1]} of the logger's price is value added, but a later stage adds more.
            - id: mill
              text: The sawmill
              why: The sawmill sells for \$@{p[2]}, but \$@{p[1]} of that is the logger's work.
            - id: shop
              text: The workshop
              why: The workshop makes the finished table, but \$@{p[2]} of its price pays for boards.
            - id: store
              text: The store
              why: The store has the highest price, but \$@{p[3]} of it was created at earlier stages.
        verify: 'k = answer == "logger" ? 1 : answer == "mill" ? 2 : answer == "shop" ? 3 : 4; added = p - [0, p[1], p[2], p[3]]; added[k] == max(added)'
        steps:
          - title: Look at the jumps between the bars
            text: |
              Each price includes the work of all earlier sellers. A business contributes only the amount by which it raises the value.
          - title: Subtract what each one paid
            text: |
              The logger paid nothing and adds \$@{p[1]}. For the others, in dollars:

              - sawmill: $@{p[2]} - @{p[1]} = @{p[2] - p[1]}$
              - workshop: $@{p[3]} - @{p[2]} = @{p[3] - p[2]}$
              - store: $@{p[4]} - @{p[3]} = @{p[4] - p[3]}$
          - title: Compare, and check the total
            text: |
              The @{name} adds the most. Together the four make up the family's price.
              $$@{p[1]} + @{p[2] - p[1]} + @{p[3] - p[2]} + @{p[4] - p[3]} = @{p[4]}$$
        takeaway: A business contributes its value added to GDP, not its sales.
      - id: roaster-accounts
        title: A coffee roaster's books
        skill: 4
        kind: chain
        variants:
          - {sales: 500, stock: 40, beans: 180, power: 30, wages: 150}
          - {sales: 720, stock: 60, beans: 290, power: 45, wages: 210}
          - {sales: 380, stock: 25, beans: 140, power: 20, wages: 110}
        let:
          va: sales + stock - beans - power
        prompt: |
          These are a coffee roaster's figures for the year, in thousands of dollars.

          | Item | Amount |
          |---|---|
          | Sales | @{sales} |
          | Rise in stock of roasted coffee | @{stock} |
          | Imported beans used | @{beans} |
          | Electricity bought | @{power} |
          | Wages | @{wages} |

          What is the roaster's value added, in thousands of dollars?
        number:
          answer: va
          slips:
            - value: va - wages
              why: That subtracts wages and leaves profit. The workers' share is part of value added.
            - value: va - stock
              why: That counts only what was sold. The coffee added to stock was produced this year too.
            - value: va + power
              why: That subtracts only the imported input. The electricity is another firm's output as well.
        verify: profit = sales - (beans + power + wages - stock); near(answer, wages + profit)
        steps:
          - title: Value everything that was produced
            text: |
              Output is the coffee sold plus the coffee added to the shelves.
              $$@{sales} + @{stock} = @{sales + stock}$$
          - title: Pick out what other producers supplied
            text: |
              Beans and electricity were made by others and used up here. Wages pay for the roaster's own production, so they stay in.
              $$@{beans} + @{power} = @{beans + power}$$
          - title: Subtract the inputs from the output
            text: |
              $$@{sales + stock} - @{beans + power} = @{va}$$
              This \$@{va} thousand is shared between wages of @{wages} and a gross profit of @{va - wages}.
        takeaway: Value added is output minus intermediate inputs, and wages are paid out of it.
      - id: imported-bikes
        title: Imported bicycles, partly sold
        skill: 3
        kind: chain
        variants:
          - {n: 100, cost: 300, k: 80, price: 500}
          - {n: 200, cost: 250, k: 150, price: 400}
          - {n: 60, cost: 400, k: 50, price: 700}
        let:
          C: k * price
          I: (n - k) * cost
          M: n * cost
        prompt: |
          This year a US shop imports @{n} bicycles at \$@{cost} each. It sells @{k} of them to US households at \$@{price} each. The rest are still in stock at the end of the year, valued at cost.

          How much does this add to this year's US GDP?
        choice:
          show: '@{money(it, 0)}'
          right: {value: C + I - M}
          wrong:
            - value: C - M
              why: That subtracts all the imports but forgets that the unsold bicycles are inventory investment.
            - value: C
              why: That is consumption alone. Much of it pays for production abroad.
            - value: n * (price - cost)
              why: That credits the shop with a markup on every bicycle, but it has sold only @{k}.
        verify: near(answer, sumOf(margin(b) = price - cost, 1, k))
        steps:
          - title: Record where each bicycle ended up
            text: |
              Those sold are consumption, and the @{n - k} unsold are inventory investment. In dollars,
              $$C = @{k} \times @{price} = @{commas(C)}$$
              $$I = @{n - k} \times @{cost} = @{commas(I)}$$
          - title: Record where they came from
            text: |
              All of them were made abroad.
              $$M = @{n} \times @{cost} = @{commas(M)}$$
          - title: Combine the entries
            text: |
              Imports come off the total of $C + I$.
              $$@{commas(C + I)} - @{commas(M)} = @{commas(C + I - M)}$$
          - title: Check with value added
            text: |
              The only US production is the shop's service, worth \$@{price - cost} on each sale, and $@{k} \times @{price - cost} = @{commas(k * (price - cost))}$.
        takeaway: An import cancels out of GDP, leaving only the value added at home.
  - id: real-gdp
    title: Real GDP and Living Standards
    cards:
      - title: Hold prices still
        text: |
          **Nominal GDP** values each year's output at that year's prices. **Real GDP** values it at the prices of one **base year**, so it moves only when quantities do. The two are equal in the base year.

          An economy makes 10 pies at \$4 in the base year, and 12 pies at \$5 a year later. Nominal GDP becomes $12 \times 5 = 60$ dollars, but real GDP only $12 \times 4 = 48$.
        figures:
          - alt: In the base year nominal and real GDP are both 40 dollars. A year later nominal GDP is 60 and real GDP is 48.
            plot: |
              categories "Base year" "Next year"
              y 0..80 "GDP (dollars)" step=20
              axes height=130
              bars 40 60 "Nominal" values
              bars 40 48 "Real" values
      - title: The deflator measures prices
        text: |
          Nominal and real GDP value the same goods, so their ratio isolates prices.
          $$\text{deflator} = \frac{\text{nominal}}{\text{real}} \times 100$$
          It is 100 in the base year. For the pies it becomes $\frac{60}{48} \times 100 = 125$, so prices are 25% higher. Turned around, the same rule removes inflation: divide nominal GDP by the deflator and multiply by 100 to get real GDP.
      - title: Divide by the people
        text: |
          Average living standards depend on **real GDP per person**. A real GDP of \$90 billion shared among 3 million people is \$30,000 each.

          For changes, divide growth factors. If real GDP grows 32% while population grows 10%, output per person is multiplied by $1.32/1.10 = 1.2$, a rise of 20%.

          The measure is an average of market output. It misses leisure, unpaid work, pollution and how income is shared.
    problems:
      - id: two-good-real-gdp
        title: Real GDP with two goods
        skill: 5
        variants:
          - {pa: 4, qa: 100, pb: 10, qb: 30, Pa: 5, Qa: 120, Pb: 12, Qb: 35}
          - {pa: 3, qa: 200, pb: 8, qb: 50, Pa: 4, Qa: 190, Pb: 9, Qb: 70}
          - {pa: 2, qa: 150, pb: 12, qb: 40, Pa: 3, Qa: 180, Pb: 15, Qb: 45}
        let:
          real: pa * Qa + pb * Qb
          nom: Pa * Qa + Pb * Qb
        prompt: |
          A village produces only rice and fish. Prices are per kilogram.

          | Good | Year 1 | Year 2 |
          |---|---|---|
          | Rice | @{qa} kg at \$@{pa} | @{Qa} kg at \$@{Pa} |
          | Fish | @{qb} kg at \$@{pb} | @{Qb} kg at \$@{Pb} |

          With Year 1 as the base year, what is real GDP in Year 2?
        number:
          answer: real
          unit: $
          slips:
            - value: nom
              why: That uses Year 2 prices, which gives nominal GDP.
            - value: Pa * qa + Pb * qb
              why: That holds quantities still and lets prices change. Real GDP does the opposite.
        verify: near(answer, dot([Pa, Pb], [Qa, Qb]) - (Pa - pa) * Qa - (Pb - pb) * Qb)
        steps:
          - title: Choose which year supplies each number
            text: |
              We want Year 2's production with price changes removed, so quantities come from Year 2 and prices from Year 1.
          - title: Value each good
            text: |
              The rice is worth $@{Qa} \times @{pa} = @{Qa * pa}$ dollars, and the fish $@{Qb} \times @{pb} = @{Qb * pb}$ dollars.
          - title: Add the values
            text: |
              $$@{Qa * pa} + @{Qb * pb} = @{real}$$
              Real GDP is @{money(real, 0)}. Nominal GDP is @{money(nom, 0)}, and the difference is only higher prices.
        takeaway: Real GDP pairs this year's quantities with the base year's prices.
      - id: rank-countries
        title: Ranking four economies
        skill: 6
        prompt: |
          Real GDP is measured at the same prices in all four countries.

          | Country | Real GDP (billions) | People (millions) |
          |---|---|---|
          | Arden | \$900 | 60 |
          | Belmar | \$240 | 6 |
          | Corvia | \$500 | 20 |
          | Dorne | \$80 | 4 |

          Order them by average material living standard, **highest** first.
        order:
          - text: Belmar
            why: Its modest output is shared among few people, giving \$40,000 each.
          - text: Corvia
            why: It produces about twice as much as Belmar for over three times the people, or \$25,000 each.
          - text: Dorne
            why: The smallest economy still has \$20,000 for each person.
          - text: Arden
            why: The largest economy spreads its output over 60 million people, leaving \$15,000 each.
        verify: 240 / 6 > 500 / 20 and 500 / 20 > 80 / 4 and 80 / 4 > 900 / 60
        steps:
          - title: Allow for the size of each country
            text: |
              Total GDP shows how big an economy is. Living standards depend on how much there is for each person.
          - title: Divide output by population
            text: |
              Billions over millions gives thousands of dollars a person.

              - Arden: $900/60 = 15$
              - Belmar: $240/6 = 40$
              - Corvia: $500/20 = 25$
              - Dorne: $80/4 = 20$
          - title: Rank the results
            text: |
              Belmar leads, followed by Corvia and Dorne. Arden, with the largest GDP, comes last.
        takeaway: A large economy need not be a rich one, so compare output per person.
      - id: read-two-lines
        title: Reading nominal and real GDP together
        skill: 5
        kind: chain
        prompt: |
          The graph shows a country's nominal and real GDP. What happened between Year 3 and Year 4?
        figures:
          - alt: Over Years 1 to 4, nominal GDP is 300, 400, 500 and 550 billion dollars. Real GDP is 350, 400, 450 and 400.
            plot: |
              x 0.5..4.5 "Year" ticks=1,2,3,4
              y 250..600 "Billions of dollars" step=50
              axes legend
              line 1,300 2,400 3,500 4,550 "Nominal"
              line 1,350 2,400 3,450 4,400 "Real" dashed
        choice:
          right: Output fell, and prices rose by more than 10%
          wrong:
            - text: Output fell, and prices rose by exactly 10%
              why: Nominal GDP rose 10%. With fewer goods being made, prices had to rise by more than that.
            - text: Output rose by 10%, and the price level fell
              why: That reads the nominal line as output and the real line as prices. Real GDP is the measure of output.
            - text: Output fell, and the price level fell along with it
              why: If output and prices had both fallen, nominal GDP would have fallen too.
        steps:
          - title: Decide which line measures output
            text: |
              Real GDP holds prices still. It drops from 450 to 400, so less was produced.
          - title: Find the deflator in each year
            text: |
              The ratio of nominal to real GDP gives the price level.
              $$\frac{500}{450} \times 100 \approx 111.1$$
              $$\frac{550}{400} \times 100 = 137.5$$
          - title: Measure the change in prices
            text: |
              Since $137.5/111.1 \approx 1.24$, prices rose about 24%. That is how spending grew 10% while output shrank.
        takeaway: Nominal GDP can rise in a recession, if prices rise faster than output falls.
      - id: output-or-hours
        title: What lies behind an income gap
        skill: 6
        kind: chain
        prompt: |
          Half of the population works in each of two countries. Output is valued at the same prices.

          | Yearly figure | Norland | Sudia |
          |---|---|---|
          | Real GDP per person | \$50,000 | \$42,000 |
          | Hours per worker | 2,000 | 1,400 |

          Which conclusion do these figures support?
        choice:
          right: Sudia produces more in each hour worked
          wrong:
            - text: Norland produces more in each hour worked
              why: Norland produces more per person, but only by working longer. It makes \$50 an hour against Sudia's \$60.
            - text: The median income is higher in Norland
              why: GDP per person is a mean. It does not say how income is shared, so the median is unknown.
            - text: Norland has the larger total real GDP
              why: Total GDP depends on population, which is not given for either country.
        steps:
          - title: Turn output per person into output per worker
            text: |
              Each worker produces for two people, so a worker makes \$100,000 a year in Norland and \$84,000 in Sudia.
          - title: Divide by the hours worked
            text: |
              In dollars an hour, Norland makes
              $$\frac{100{,}000}{2000} = 50$$
              while Sudia makes
              $$\frac{84{,}000}{1400} = 60$$
          - title: Say what the income gap reflects
            text: |
              Sudia is the more productive. Its GDP per person is lower because each worker spends 600 fewer hours on the job, and GDP puts no value on that time.
        takeaway: GDP per person ignores leisure, so a lower figure need not mean lower productivity or well-being.
      - id: decade-per-person
        title: Living standards over a decade
        skill: 6
        kind: chain
        variants:
          - {n0: 400, n1: 720, d1: 125, p0: 10, p1: 12}
          - {n0: 600, n1: 1080, d1: 160, p0: 20, p1: 25}
          - {n0: 200, n1: 345, d1: 120, p0: 8, p1: 10}
        let:
          real: n1 / d1 * 100
          y0: n0 / p0
          y1: real / p1
          g: round((y1 / y0 - 1) * 100, 8)
        prompt: |
          A country reports these figures ten years apart.

          | Measure | Then | Now |
          |---|---|---|
          | Nominal GDP (billions) | \$@{n0} | \$@{n1} |
          | GDP deflator | 100 | @{d1} |
          | People (millions) | @{p0} | @{p1} |

          By what percentage did real GDP per person change? Give a fall as a negative number.
        number:
          answer: g
          decimals: 1
          unit: '%'
          slips:
            - value: (real / n0 - 1) * 100
              why: That is the growth of total real GDP, which is now shared among more people.
            - value: (n1 / p1 / y0 - 1) * 100
              why: That is the growth of nominal GDP per person, with the price rise still in it.
            - value: (n1 / n0 - d1 / 100 - p1 / p0 + 1) * 100
              why: Subtracting growth rates works only for small changes. For changes this large, divide.
        verify: near(n0 * (1 + answer / 100) * (d1 / 100) * (p1 / p0), n1)
        steps:
          - title: Remove the rise in prices
            text: |
              The earlier deflator is 100, so real GDP then was \$@{n0} billion. At those prices it is now
              $$\frac{@{n1}}{@{d1}} \times 100 = @{real}$$
          - title: Share each year's output among its people
            text: |
              In thousands of dollars a person, it was $@{n0}/@{p0} = @{y0}$ and is now $@{real}/@{p1} = @{y1}$.
          - title: Compare with the starting level
            text: |
              $$\frac{@{y1} - @{y0}}{@{y0}} = @{g}\%$$
              Output per person @{g > 0 ? "rose" : "fell"} by @{abs(g)}%, although nominal GDP grew by @{fix((n1 / n0 - 1) * 100, 1)}%.
        takeaway: To judge living standards, strip both inflation and population growth out of nominal GDP.
