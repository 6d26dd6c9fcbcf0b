skills:
  - Tell fixed, variable and occasional costs apart
  - Find a month's surplus or shortfall
  - Split take-home pay by a budgeting rule
  - Compare purchases by unit price and by yearly cost
  - Work out net worth from assets and debts
  - Set an emergency fund target and find the time to reach it
lessons:
  - id: where-money-goes
    title: Where the Money Goes
    cards:
      - title: Three kinds of cost
        text: |
          Ask two questions of any expense: does it come every month, and is it always the same amount?

          - **Fixed** costs come every month at the same amount, like a loan payment.
          - **Variable** costs come every month, but change with what you use or buy, like takeout.
          - **Occasional** costs skip most months, like holiday gifts or a yearly membership.

          Variable costs are usually the quickest to cut, because no contract sets them.
      - title: Put everything on a monthly scale
        text: |
          Amounts can be added or compared only when they cover the same length of time. For anything that is not monthly, find the total for a year and divide by 12. A year has 52 weeks, so a month is a little more than four weeks.

          A \$90 bill that comes every three months is paid four times a year.
          $$\frac{4 \times \$90}{12} = \$30$$
          Set aside \$30 each month, and the money is waiting when the bill arrives.
      - title: Surplus or shortfall
        text: |
          A budget starts from **take-home pay**, the money that reaches you after taxes and other deductions. **Gross pay** is the larger figure before them.

          Subtract all your spending from take-home pay. A positive result is a **surplus**. A negative one is a **shortfall**, which has to come from savings or borrowing.

          Jo takes home \$2,000, spends \$1,850 and sets aside \$30 for occasional bills.
          $$\$2{,}000 - \$1{,}880 = \$120$$
          She has a surplus of \$120 a month.
    problems:
      - id: sort-the-lines
        title: Sorting a bank statement
        skill: 1
        variants:
          - {fixed: Rent set by a lease, varies: Groceries, rare: Yearly car registration, pay: Wages from a job}
          - {fixed: Flat monthly gym fee, varies: Gas for daily driving, rare: Buying a wedding gift, pay: Tips from customers}
        prompt: |
          You are turning a bank statement into a monthly budget. Match each item to the part of the budget where it belongs.
        match:
          - left: '@{fixed}'
            right: Fixed monthly cost
            why: An agreement sets the amount, and it is due every month.
          - left: '@{varies}'
            right: Variable monthly cost
            why: You pay for this every month, but the total depends on how much you buy.
          - left: '@{rare}'
            right: Occasional cost
            why: Most months go by without it, so it is easy to leave out of a plan.
          - left: '@{pay}'
            right: Income
            why: This money comes in, and the costs are paid out of it.
        steps:
          - title: Separate money in from money out
            text: |
              "@{pay}" is the only item that adds to your account, so it is income. The other three are costs.
          - title: Ask which cost skips most months
            text: |
              "@{rare}" would be missing from a typical month's statement. That makes it occasional.
          - title: Ask which monthly cost you know in advance
            text: |
              "@{fixed}" is the same every time, so it is fixed. "@{varies}" moves with prices and with how much you use, so it is variable.
        takeaway: Sort a cost by how often it comes and by whether its amount changes.
      - id: month-balance
        title: How the month comes out
        skill: 2
        variants:
          - {gross: 3200, net: 2600, rent: 1150, food: 480, car: 390, rest: 720}
          - {gross: 3600, net: 2900, rent: 1250, food: 450, car: 340, rest: 630}
          - {gross: 2800, net: 2300, rent: 980, food: 420, car: 310, rest: 680}
        let:
          out: rent + food + car + rest
          left: net - out
        prompt: |
          Luis earns @{money(gross, 0)} a month before deductions and takes home @{money(net, 0)}. The table shows all his spending for the month. How does his budget come out?

          | Expense | Amount |
          |---|--:|
          | Rent | @{money(rent, 0)} |
          | Food | @{money(food, 0)} |
          | Car | @{money(car, 0)} |
          | Everything else | @{money(rest, 0)} |
        choice:
          show: '@{it > 0 ? "Surplus" : "Shortfall"} of @{money(abs(it), 0)}'
          right: {value: left}
          wrong:
            - value: gross - out
              why: That starts from gross pay, but @{money(gross - net, 0)} of it is deducted before he can spend it.
            - value: -left
              why: That has the subtraction backward. A surplus means that take-home pay is larger than spending.
            - value: left - (gross - net)
              why: That subtracts the @{money(gross - net, 0)} of deductions again. They are already out of his take-home pay.
        verify: near(sum([rent, food, car, rest, answer]), net)
        steps:
          - title: Pick the income that he can spend
            text: |
              Deductions never reach his account, so the budget starts from the @{money(net, 0)} that he takes home.
          - title: Total the spending
            text: |
              All four lines cover the same month, so they add directly.
              $$\begin{aligned} &@{money(rent, 0)} + @{money(food, 0)} \\ &+ @{money(car, 0)} + @{money(rest, 0)} = @{money(out, 0)} \end{aligned}$$
          - title: Subtract and read the sign
            text: |
              Pay minus spending is positive only when money is left over.
              $$@{money(net, 0)} - @{money(out, 0)} = @{money(left, 0)}$$
              He spent @{left > 0 ? "less" : "more"} than he took home, so he has a @{left > 0 ? "surplus" : "shortfall"} of @{money(abs(left), 0)}.
        takeaway: Measure spending against take-home pay, never against gross pay.
      - id: monthly-set-aside
        title: Saving ahead for occasional bills
        skill: 1
        kind: chain
        variants:
          - {ins: 540, gifts: 360, water: 120, phone: 45}
          - {ins: 690, gifts: 480, water: 105, phone: 60}
          - {ins: 450, gifts: 300, water: 135, phone: 35}
        let:
          year: 2 * ins + gifts + 4 * water
        prompt: |
          Mei pays her monthly bills from her paycheck. She wants a separate account for her **occasional** costs, the ones that do not come every month. What equal monthly deposit covers exactly a year of them?

          | Cost | Amount | Due every |
          |---|--:|---|
          | Insurance | \$@{ins} | 6 months |
          | Phone | \$@{phone} | month |
          | Water | \$@{water} | 3 months |
          | Gifts | \$@{gifts} | year |
        number:
          answer: year / 12
          unit: $
          slips:
            - value: (ins + gifts + water) / 12
              why: That counts each bill once a year, but insurance comes twice and water four times.
            - value: year / 12 + phone
              why: That includes the phone bill, a fixed monthly cost that she pays from her paycheck.
        verify: near(sumOf(f(m) = answer - (mod(m, 6) == 0) * ins - (mod(m, 3) == 0) * water, 1, 12), gifts)
        steps:
          - title: Pick out the costs that skip months
            text: |
              Insurance, water and gifts are occasional. The phone bill comes every month, so it stays out of this account.
          - title: Find a year's worth of each
            text: |
              Every 6 months is twice a year, and every 3 months is four times. The \$@{gifts} for gifts is already yearly.
              $$\begin{aligned} 2 \times \$@{ins} &= @{money(2 * ins, 0)} \\ 4 \times \$@{water} &= @{money(4 * water, 0)} \end{aligned}$$
          - title: Spread the total over the year
            text: |
              Twelve equal deposits have to pay for all three.
              $$\frac{@{money(2 * ins, 0)} + @{money(4 * water, 0)} + \$@{gifts}}{12} = @{money(year / 12, 0)}$$
        takeaway: Saving a twelfth of the yearly total each month turns occasional bills into one steady cost.
      - id: paid-every-two-weeks
        title: A monthly budget on biweekly pay
        skill: 2
        kind: chain
        variants:
          - {pay: 1200, spend: 2250, extra: 1800}
          - {pay: 1500, spend: 2780, extra: 2400}
          - {pay: 1080, spend: 1950, extra: 1320}
        let:
          income: pay * 26 / 12
          left: income - spend - extra / 12
        prompt: |
          Andre takes home @{money(pay, 0)} every two weeks, which is 26 paychecks a year. He spends @{money(spend, 0)} a month, plus @{money(extra, 0)} a year on occasional costs. What is his average monthly surplus?
        number:
          answer: left
          unit: $
          slips:
            - value: 2 * pay - spend - extra / 12
              why: That allows two paychecks a month, which counts only 24 of the 26.
            - value: income - spend
              why: That leaves out the occasional costs, which average @{money(extra / 12, 0)} a month.
        verify: near(12 * (answer + spend) + extra, sumOf(f(k) = pay, 1, 26))
        steps:
          - title: Turn the paychecks into a monthly income
            text: |
              Most months have two paydays, but two months a year have three. Going through the yearly total counts them all.
              $$\frac{26 \times @{money(pay, 0)}}{12} = @{money(income, 0)}$$
          - title: Find the full cost of an average month
            text: |
              Each month carries a twelfth of the occasional costs on top of its regular spending.
              $$@{money(spend, 0)} + \frac{@{money(extra, 0)}}{12} = @{money(spend + extra / 12, 0)}$$
          - title: Compare the two monthly figures
            text: |
              Income and costs now cover the same length of time, so their difference is the surplus.
              $$@{money(income, 0)} - @{money(spend + extra / 12, 0)} = @{money(left, 0)}$$
        takeaway: Pay that comes every two weeks averages more than two paychecks a month.
      - id: cut-to-reach-goal
        title: How deep a cut is needed
        skill: 2
        kind: chain
        variants:
          - {net: 2400, rent: 1300, loan: 360, food: 520, fun: 280, goal: 100}
          - {net: 2800, rent: 1450, loan: 400, food: 600, fun: 400, goal: 200}
          - {net: 2000, rent: 1150, loan: 280, food: 420, fun: 180, goal: 60}
        let:
          flex: food + fun
          room: net - rent - loan - goal
          cut: flex - room
        prompt: |
          Tess takes home @{money(net, 0)} a month, and the table shows all her monthly spending. She wants a surplus of @{money(goal, 0)} a month but cannot change her fixed costs. By what percent must she cut her total **variable** spending?

          | Expense | Amount |
          |---|--:|
          | Rent | @{money(rent, 0)} |
          | Groceries | @{money(food, 0)} |
          | Car loan | @{money(loan, 0)} |
          | Going out | @{money(fun, 0)} |
        number:
          answer: 100 * cut / flex
          unit: '%'
          slips:
            - value: 100 * goal / flex
              why: That cuts only @{money(goal, 0)}. She is already @{money(cut - goal, 0)} short each month, and that gap has to close too.
            - value: 100 * (cut - goal) / flex
              why: That only ends her shortfall. It leaves nothing for the @{money(goal, 0)} surplus.
            - value: 100 * cut / (flex + rent + loan)
              why: That compares the cut with all her spending, but rent and the loan cannot take any of it.
        verify: near(net - rent - loan - food * (1 - answer / 100) - fun * (1 - answer / 100), goal)
        steps:
          - title: Sort the costs into fixed and variable
            text: |
              Contracts set the rent and the loan, which total @{money(rent + loan, 0)}. Groceries and going out depend on her choices.
              $$@{money(food, 0)} + @{money(fun, 0)} = @{money(flex, 0)}$$
          - title: Find what is left for variable costs
            text: |
              Fixed costs and the planned surplus have first claim on her pay.
              $$\begin{aligned} &@{money(net, 0)} - @{money(rent + loan, 0)} - @{money(goal, 0)} \\ &= @{money(room, 0)} \end{aligned}$$
          - title: Express the cut as a percent
            text: |
              She must drop from @{money(flex, 0)} to @{money(room, 0)}, a cut of @{money(cut, 0)}. A percent cut is measured against the starting amount.
              $$\frac{@{money(cut, 0)}}{@{money(flex, 0)}} = @{cut / flex} = @{pct(cut / flex)}$$
        takeaway: When most of a budget is fixed, a small gap takes a large share of the spending that can change.
  - id: planning-and-comparing
    title: Planning and Comparing
    cards:
      - title: A rule gives each dollar a job
        text: |
          A budgeting rule splits take-home pay into shares. The **50/30/20 rule** gives 50% to needs, such as housing and groceries, 30% to wants, and 20% to savings or extra debt payments. It is a starting point that you can adjust.

          On take-home pay of \$1,800, the share for wants is
          $$0.30 \times \$1{,}800 = \$540$$
          To go from a share back to the pay, divide instead.
          $$\$540 \div 0.30 = \$1{,}800$$
      - title: Compare the price of one unit
        text: |
          Packages come in different sizes, so their price tags cannot be compared directly. Divide each price by the amount to get a **unit price**, using the same unit for all.

          A 20-ounce box of cereal at \$5.00 costs $\$5.00 \div 20 = \$0.25$ an ounce. A 12-ounce box at \$3.60 costs \$0.30 an ounce, so the large box is the better buy.

          Count only what you will use. If half the large box goes stale, each ounce you eat costs \$0.50.
      - title: Compare over the same stretch of time
        text: |
          A low price up front can hide a high running cost. Pick one period, such as a year, and add everything that you would pay in it.

          One gym charges \$80 to join and \$25 a month. Another has no joining fee and charges \$35 a month.
          $$\begin{aligned} \$80 + 12 \times \$25 &= \$380 \\ 12 \times \$35 &= \$420 \end{aligned}$$
          The first saves \$10 a month, so it **breaks even** on its fee after 8 months and is cheaper from then on.
    problems:
      - id: room-for-wants
        title: What is left for wants
        skill: 3
        variants:
          - {net: 2600, meals: 210, show: 140, food: 380}
          - {net: 3200, meals: 260, show: 180, food: 450}
          - {net: 2200, meals: 150, show: 95, food: 320}
        let:
          cap: 0.3 * net
        prompt: |
          Nia takes home @{money(net, 0)} a month and budgets 50% for needs, 30% for wants and 20% for savings. So far this month she has spent \$@{food} on basic groceries, \$@{meals} on nights out and \$@{show} on concert tickets. How much of her budget for **wants** is left?
        number:
          answer: cap - meals - show
          unit: $
          slips:
            - value: cap
              why: That is the whole share for wants, before the nights out and the tickets.
            - value: cap - meals - show - food
              why: That counts basic groceries as a want. They come out of the share for needs.
        verify: near((answer + meals + show) / net, 30 / 100)
        steps:
          - title: Turn the percent into dollars
            text: |
              Wants get 30 cents of each dollar that she takes home.
              $$0.30 \times @{money(net, 0)} = @{money(cap, 0)}$$
          - title: Add the purchases that are wants
            text: |
              She has to eat, so groceries are a need. Nights out and concerts are things that she could skip.
              $$\$@{meals} + \$@{show} = \$@{meals + show}$$
          - title: Take them from that share
            text: |
              Each purchase draws only on its own part of the budget.
              $$@{money(cap, 0)} - \$@{meals + show} = @{money(cap - meals - show, 0)}$$
        takeaway: Turn each percent into a dollar limit, then track spending against its own limit.
      - id: rank-rice
        title: Four bags of rice
        skill: 4
        variants:
          - {w1: 2, p1: 2.88, w2: 5, p2: 8.80, z3: 24, p3: 3.12, z4: 12, p4: 1.92}
          - {w1: 3, p1: 3.84, w2: 4, p2: 6.40, z3: 14, p3: 1.68, z4: 20, p4: 3.00}
        prompt: |
          A store sells the same rice in four bags. Order them by unit price, **cheapest first**. One pound (lb) is 16 ounces (oz).
        order:
          - text: '@{w1} lb for @{money(p1)}'
            why: At @{money(p1 / (16 * w1))} an ounce it is the best buy, though it is not the biggest bag.
          - text: '@{w2} lb for @{money(p2)}'
            why: The biggest bag costs @{money(p2 / (16 * w2))} an ounce, a little more than the @{w1} lb bag.
          - text: '@{z3} oz for @{money(p3)}'
            why: At @{money(p3 / z3)} an ounce, it costs more than either bag sold by the pound.
          - text: '@{z4} oz for @{money(p4)}'
            why: At @{money(p4 / z4)} an ounce, it has the highest unit price of the four.
        steps:
          - title: Put every size in the same unit
            text: |
              A price per pound cannot be compared with a price per ounce, so change pounds to ounces.
              $$\begin{aligned} @{w1} \times 16 &= @{16 * w1}\ \text{oz} \\ @{w2} \times 16 &= @{16 * w2}\ \text{oz} \end{aligned}$$
          - title: Divide each price by its size
            text: |
              This gives the cost of one ounce from each bag.
              $$\begin{aligned} @{money(p1)} \div @{16 * w1} &= @{money(p1 / (16 * w1))} \\ @{money(p2)} \div @{16 * w2} &= @{money(p2 / (16 * w2))} \\ @{money(p3)} \div @{z3} &= @{money(p3 / z3)} \\ @{money(p4)} \div @{z4} &= @{money(p4 / z4)} \end{aligned}$$
          - title: Rank by the cost of an ounce
            text: |
              From lowest to highest, the bags run @{w1} lb, @{w2} lb, @{z3} oz, @{z4} oz. Neither the biggest bag nor the lowest price tag wins.
        takeaway: A bigger package is not always cheaper per unit, so divide before you decide.
      - id: teaser-rate
        title: An introductory internet price
        skill: 4
        kind: chain
        variants:
          - {low: 30, n: 3, high: 70, fee: 60, flat: 55}
          - {low: 25, n: 6, high: 65, fee: 50, flat: 60}
          - {low: 35, n: 4, high: 80, fee: 40, flat: 62}
        let:
          bills: low * n + high * (12 - n)
          P: bills + fee
          Q: 12 * flat
        prompt: |
          Two internet plans offer the same service.

          - **Zip** has a \$@{fee} setup fee. It costs \$@{low} a month for the first @{n} months, then \$@{high} a month.
          - **Level** costs \$@{flat} a month, with no fee.

          Which is cheaper over the first year, and by how much?
        choice:
          show: '@{it > 0 ? "Level" : "Zip"}, by @{money(abs(it), 0)}'
          right: {value: P - Q}
          wrong:
            - value: bills - Q
              why: That compares the monthly bills but leaves out Zip's \$@{fee} setup fee.
            - value: 12 * low + fee - Q
              why: That keeps Zip at \$@{low} all year, but that price ends after @{n} months.
            - value: 12 * high + fee - Q
              why: That charges Zip's full \$@{high} all year and misses its @{n} cheaper months.
        verify: 'near(answer, iterate(f(gap, k) = gap + (k <= n ? low : high) - flat, fee, 12))'
        steps:
          - title: Split the year where the price changes
            text: |
              Zip bills @{n} months at the low price, which leaves @{12 - n} at the full one.
              $$\begin{aligned} @{n} \times \$@{low} &= \$@{n * low} \\ @{12 - n} \times \$@{high} &= \$@{(12 - n) * high} \end{aligned}$$
          - title: Add the one-time charge
            text: |
              The setup fee is paid once, and it is part of what the year costs.
              $$\$@{n * low} + \$@{(12 - n) * high} + \$@{fee} = \$@{P}$$
          - title: Compare with a year of the other plan
            text: |
              Level's price never changes, so its year costs $12 \times \$@{flat} = \$@{Q}$.
              $$\$@{max(P, Q)} - \$@{min(P, Q)} = \$@{abs(P - Q)}$$
              @{P > Q ? "Level" : "Zip"} is cheaper by that much.
        takeaway: Judge an introductory offer by its total over the whole period, fees included.
      - id: pay-for-apartment
        title: The pay that a new apartment needs
        skill: 3
        kind: chain
        variants:
          - {net: 2600, rent: 1200, rest: 600, share: 60}
          - {net: 3100, rent: 1350, rest: 520, share: 55}
          - {net: 2550, rent: 1250, rest: 710, share: 70}
        let:
          needs: rent + rest
          pay: needs * 100 / share
        prompt: |
          Sam's rule is that needs may take at most @{share}% of his take-home pay, which is now @{money(net, 0)} a month. He wants an apartment that rents for @{money(rent, 0)} a month, and his other needs cost @{money(rest, 0)} a month. What is the smallest **increase** in monthly take-home pay that lets him rent it and keep his rule?
        number:
          answer: pay - net
          unit: $
          slips:
            - value: needs - net * share / 100
              why: That is how far his needs would run over today's limit. Only @{share}% of a raise may go to needs, so the raise must be larger.
            - value: pay
              why: That is the whole take-home pay that he needs. He already has @{money(net, 0)} of it.
        verify: near(100 * (rent + rest) / (net + answer), share)
        steps:
          - title: Total the needs after the move
            text: |
              The limit applies to all his needs together, not just to rent.
              $$@{money(rent, 0)} + @{money(rest, 0)} = @{money(needs, 0)}$$
          - title: Work back from the share to the whole
            text: |
              At the lowest pay that works, @{money(needs, 0)} is exactly @{share}% of it. Dividing by the share undoes taking the percent.
              $$\frac{@{money(needs, 0)}}{@{fix(share / 100, 2)}} = @{money(pay, 0)}$$
          - title: Compare with what he takes home now
            text: |
              The raise has to make up only the difference.
              $$@{money(pay, 0)} - @{money(net, 0)} = @{money(pay - net, 0)}$$
        takeaway: To find the income that a cost requires, divide the cost by the share that it may take.
      - id: spoiled-bulk
        title: When part of a bargain spoils
        skill: 4
        kind: chain
        variants:
          - {big: 32, P: 4.80, cup: 6, p: 1.20}
          - {big: 48, P: 6.72, cup: 5, p: 1.20}
          - {big: 40, P: 5.40, cup: 8, p: 1.44}
        let:
          unit: p / cup
          eat: P / unit
        prompt: |
          Yogurt costs @{money(P)} for a tub of @{big} ounces, or @{money(p)} for a cup of @{cup} ounces. Ravi always finishes a cup, but part of a tub often spoils. How many ounces of a tub can he **throw away** before it costs more than the cups for each ounce that he eats?
        number:
          answer: big - eat
          unit: oz
          slips:
            - value: eat
              why: That is how much of the tub he must eat. The question asks how much can be wasted.
            - value: big - P / p
              why: That subtracts @{P / p}, a number of cups, from a number of ounces. Each cup holds @{cup} ounces.
        verify: near(P / (big - answer), p / cup)
        steps:
          - title: Find the unit price that the tub has to beat
            text: |
              None of a cup is wasted, so its price is spread over all @{cup} ounces.
              $$\frac{@{money(p)}}{@{cup}\ \text{oz}} = @{money(unit)}\ \text{per oz}$$
          - title: Find how much of the tub he must eat
            text: |
              The tub costs @{money(P)} however much he eats. It breaks even when he eats as much as that money would buy in cups.
              $$\frac{@{money(P)}}{@{money(unit)}\ \text{per oz}} = @{eat}\ \text{oz}$$
          - title: See how much that leaves
            text: |
              Only the ounces beyond those @{eat} can spoil without making the tub the worse buy.
              $$@{big} - @{eat} = @{big - eat}\ \text{oz}$$
        takeaway: The unit price that matters is the price of each unit you actually use.
  - id: net-worth-and-safety
    title: Net Worth and a Safety Net
    cards:
      - title: What you own minus what you owe
        text: |
          **Assets** are things you own, valued at what they would sell for today. **Debts** are the full balances you still owe. Your **net worth** is assets minus debts. It is a snapshot, so pay that you have yet to earn is not part of it.

          Kim has \$1,500 in the bank and a car worth \$6,000, and owes \$9,000 on loans.
          $$\$7{,}500 - \$9{,}000 = -\$1{,}500$$
          A negative net worth is common early on, especially after college.
      - title: Follow both sides of a move
        text: |
          To see what an event does to net worth, ask how it changes your assets and how it changes your debts.

          Borrow \$700 and leave it in the bank: assets and debts both rise by \$700, so net worth stays put. Spend that money on a trip, and the asset is gone while the debt remains, so net worth falls by \$700.

          Net worth grows when you keep part of your income or an asset gains value. It shrinks when you pay interest or an asset loses value.
      - title: An emergency fund buys time
        text: |
          An **emergency fund** is cash for a job loss or an urgent bill. A common target is three to six months of **essential** costs: housing, food, transportation, insurance and required debt payments. Leave out what you could pause.

          With essentials of \$1,500 a month, three months is \$4,500. If you have \$1,000 and add \$300 a month, filling the gap takes
          $$\frac{\$3{,}500}{\$300} \approx 11.7\ \text{months}$$
          Always round **up**, here to 12, because 11 deposits would leave you short.
    problems:
      - id: size-the-fund
        title: Setting an emergency fund target
        skill: 6
        variants:
          - {n: 3, home: 1200, food: 400, loan: 250, fun: 220, trip: 150}
          - {n: 6, home: 950, food: 350, loan: 180, fun: 160, trip: 100}
          - {n: 4, home: 1400, food: 460, loan: 290, fun: 240, trip: 200}
        let:
          core: home + food + loan
        prompt: |
          The table shows Priya's monthly budget. She wants an emergency fund that covers @{n} months of **essential** costs only. How large should it be?

          | Item | Amount |
          |---|--:|
          | Rent and utilities | @{money(home, 0)} |
          | Entertainment | @{money(fun, 0)} |
          | Basic groceries | @{money(food, 0)} |
          | Vacation savings | @{money(trip, 0)} |
          | Required loan payment | @{money(loan, 0)} |
        number:
          answer: n * core
          unit: $
          slips:
            - value: n * (core + fun + trip)
              why: That covers her whole budget. She could pause entertainment and vacation savings in an emergency.
            - value: n * (home + food)
              why: That leaves out the loan payment, which is still due when her income stops.
            - value: core
              why: That covers one month of essentials, and she wants @{n}.
        verify: near(iterate(f(cash) = cash - home - food - loan, answer, n), 0)
        steps:
          - title: Ask which bills would go on without a paycheck
            text: |
              She would still need a home and food, and the lender would still expect its payment. Entertainment and vacation savings can wait.
          - title: Add one month of those bills
            text: |
              This is the least that a month can cost her.
              $$\begin{aligned} &@{money(home, 0)} + @{money(food, 0)} + @{money(loan, 0)} \\ &= @{money(core, 0)} \end{aligned}$$
          - title: Scale up to the months she wants covered
            text: |
              The fund has to pay that amount @{n} times over.
              $$@{n} \times @{money(core, 0)} = @{money(n * core, 0)}$$
        takeaway: Size an emergency fund by the bills that you could not pause.
      - id: net-worth-list
        title: Net worth from a list
        skill: 5
        variants:
          - {bank: 4200, paid: 18000, worth: 11000, loan: 7500, card: 1300}
          - {bank: 1500, paid: 24000, worth: 15000, loan: 16800, card: 2100}
          - {bank: 6800, paid: 14000, worth: 9000, loan: 3200, card: 900}
        let:
          own: bank + worth
          owe: loan + card
        prompt: |
          Cole's only assets are his bank account and his car, and all his debts are in the table. What is his net worth?

          | Item | Amount |
          |---|--:|
          | Bank balance | @{money(bank, 0)} |
          | Credit card balance | @{money(card, 0)} |
          | Price paid for car | @{money(paid, 0)} |
          | Car's resale value | @{money(worth, 0)} |
          | Car loan balance | @{money(loan, 0)} |
        number:
          answer: own - owe
          unit: $
          slips:
            - value: bank + paid - owe
              why: That values the car at what he paid. It would bring only @{money(worth, 0)} today.
            - value: own - loan + card
              why: That counts the credit card balance as money he has. It is money he owes.
            - value: bank - owe
              why: That counts the car loan but not the car. The car is his asset even while he owes money on it.
        verify: near(answer + card + loan - worth, bank)
        steps:
          - title: Add what he owns at today's value
            text: |
              The car counts for what it would sell for now. The price he once paid plays no part.
              $$@{money(bank, 0)} + @{money(worth, 0)} = @{money(own, 0)}$$
          - title: Add what he owes
            text: |
              A balance on a loan or a credit card is money that must be paid back.
              $$@{money(loan, 0)} + @{money(card, 0)} = @{money(owe, 0)}$$
          - title: Take the debts from the assets
            text: |
              Imagine that he sold the car and put everything toward his debts.
              $$@{money(own, 0)} - @{money(owe, 0)} = @{money(own - owe, 0)}$$
              He would @{own > owe ? "be left with" : "still owe"} @{money(abs(own - owe), 0)}.
        takeaway: Net worth uses what things would sell for today and what is still owed today.
      - id: pay-down-card
        title: Paying a card from savings
        skill: 5
        variants:
          - {bank: 3000, card: 1400, pay: 500}
          - {bank: 5200, card: 2500, pay: 900}
        prompt: |
          Ana has @{money(bank, 0)} in savings and owes @{money(card, 0)} on a credit card. She uses @{money(pay, 0)} of her savings to pay down the card. What does the payment do to her net worth at that moment?
        choice:
          right: It is unchanged
          wrong:
            - text: It rises by @{money(pay, 0)}
              why: That counts the smaller debt but forgets that her savings fell by just as much.
            - text: It falls by @{money(pay, 0)}
              why: That treats the payment as spending, but it erased @{money(pay, 0)} of debt too.
            - text: It falls by @{money(2 * pay, 0)}
              why: That counts both drops as losses. Debts are subtracted, so a smaller debt helps her.
        steps:
          - title: Find where she stands before paying
            text: |
              Only the savings and the card are involved, so compare those two.
              $$@{money(bank, 0)} - @{money(card, 0)} = @{money(bank - card, 0)}$$
          - title: Follow the money on both sides
            text: |
              The payment lowers her savings to @{money(bank - pay, 0)}, and it also lowers her debt to @{money(card - pay, 0)}.
          - title: Subtract again and compare
            text: |
              Both numbers fell equally, so the gap between them is the same.
              $$@{money(bank - pay, 0)} - @{money(card - pay, 0)} = @{money(bank - card, 0)}$$
              Her gain comes later, as the card charges less interest.
        takeaway: Paying debt from savings leaves net worth the same today and cuts the interest you owe later.
      - id: months-to-target
        title: How long the fund takes to build
        skill: 6
        kind: chain
        variants:
          - {net: 2800, core: 1900, wants: 550, n: 3, have: 1400}
          - {net: 3400, core: 2200, wants: 700, n: 6, have: 3000}
          - {net: 2500, core: 1700, wants: 480, n: 4, have: 1900}
        let:
          save: net - core - wants
          gap: n * core - have
          months: ceil(gap / save)
        prompt: |
          Each month Dev takes home @{money(net, 0)}, spends @{money(core, 0)} on essentials and @{money(wants, 0)} on wants, and deposits the rest in an emergency fund. The fund holds @{money(have, 0)} now. Ignoring interest, how many monthly deposits does it take until the fund covers at least @{n} months of essentials?
        number:
          answer: months
          unit: deposits
          slips:
            - value: months - 1
              why: That rounds down, which leaves the fund @{money(gap - (months - 1) * save, 0)} short of its target.
            - value: ceil(n * core / save)
              why: That starts from an empty fund, but he already has @{money(have, 0)}.
            - value: ceil(gap / (net - core))
              why: That deposits everything but the essentials. He also spends @{money(wants, 0)} a month on wants.
        verify: after(k) = iterate(f(cash) = cash + net - core - wants, have, k); after(answer) >= n * core and after(answer - 1) < n * core
        steps:
          - title: Find how far the fund is from its target
            text: |
              The target is $@{n} \times @{money(core, 0)} = @{money(n * core, 0)}$, and what he has saved counts toward it.
              $$@{money(n * core, 0)} - @{money(have, 0)} = @{money(gap, 0)}$$
          - title: Find the monthly deposit
            text: |
              Wants are not part of the target, but he does pay for them while he saves. With essentials, he spends @{money(core + wants, 0)}.
              $$@{money(net, 0)} - @{money(core + wants, 0)} = @{money(save, 0)}$$
          - title: Count the deposits that fill the gap
            text: |
              Each one closes @{money(save, 0)} of it.
              $$\frac{@{money(gap, 0)}}{@{money(save, 0)}} \approx @{fix(gap / save, 1)}$$
              After @{months - 1} deposits he is still @{money(gap - (months - 1) * save, 0)} short, so he needs @{months}.
        takeaway: Divide what is still missing by what you save each month, and round up.
      - id: year-of-changes
        title: A year's change in net worth
        skill: 5
        kind: chain
        variants:
          - {save: 150, pay: 300, interest: 700, v0: 16000, v1: 13500}
          - {save: 200, pay: 350, interest: 900, v0: 21000, v1: 18000}
          - {save: 100, pay: 250, interest: 600, v0: 12000, v1: 10200}
        let:
          drop: v0 - v1
          repaid: 12 * pay - interest
          gain: 12 * save + repaid - drop
        prompt: |
          Each month for a year, Lena used her paycheck to add @{money(save, 0)} to savings and pay @{money(pay, 0)} on her car loan. Of the year's loan payments, @{money(interest, 0)} was interest and the rest reduced the balance. Her car's value fell from @{money(v0, 0)} to @{money(v1, 0)}. Nothing else that she owns or owes changed. By how much did her net worth rise?
        number:
          answer: gain
          unit: $
          slips:
            - value: gain + interest
              why: That counts every dollar of the payments as debt repaid, but @{money(interest, 0)} went to the lender as interest.
            - value: gain + drop
              why: That misses the @{money(drop, 0)} of value that the car lost. It lowers net worth even though no cash moved.
            - value: 12 * save - drop
              why: That follows only her assets. Owing @{money(repaid, 0)} less raises her net worth too.
        verify: owed = 10000; later = iterate(f(s) = s + [save, interest / 12 - pay], [0, owed], 12); near(v0 - owed + answer, v1 + later[1] - later[2])
        steps:
          - title: Find the change in each asset
            text: |
              Her savings grew by twelve deposits.
              $$12 \times @{money(save, 0)} = @{money(12 * save, 0)}$$
              The car counts at its current value, so its fall is a loss.
              $$@{money(v0, 0)} - @{money(v1, 0)} = @{money(drop, 0)}$$
          - title: Find how far the debt fell
            text: |
              She paid $12 \times @{money(pay, 0)} = @{money(12 * pay, 0)}$, but interest is the lender's charge and repays nothing.
              $$@{money(12 * pay, 0)} - @{money(interest, 0)} = @{money(repaid, 0)}$$
          - title: Combine the gains and the loss
            text: |
              More savings and less debt both raise net worth. The car's lost value lowers it.
              $$\begin{aligned} &@{money(12 * save, 0)} + @{money(repaid, 0)} - @{money(drop, 0)} \\ &= @{money(gain, 0)} \end{aligned}$$
        takeaway: Income that repays a loan's balance builds net worth just as saving does, but interest does not.
      - id: cheaper-rent
        title: An emergency fund after a move
        skill: 6
        kind: chain
        variants:
          - {core: 2000, save: 200, cut: 200, n: 6, have: 2400}
          - {core: 2100, save: 150, cut: 150, n: 4, have: 1200}
          - {core: 1800, save: 200, cut: 100, n: 3, have: 900}
        let:
          target: n * (core - cut)
          months: (target - have) / (save + cut)
        prompt: |
          Rosa has @{money(have, 0)} in her emergency fund and wants it to cover @{n} months of essential costs. Until now, essentials have cost @{money(core, 0)} a month and she has saved @{money(save, 0)} a month.

          Today her monthly rent drops by @{money(cut, 0)} for good, and she adds all of that to her monthly deposit. Ignoring interest, how long until the fund meets her goal?
        choice:
          show: '@{it} months'
          right: {value: months}
          wrong:
            - value: (n * core - have) / (save + cut)
              why: That raises the deposit but keeps the old target. Lower rent also makes each month cheaper to cover.
            - value: (target - have) / save
              why: That lowers the target but keeps the old deposit. She now saves @{money(save + cut, 0)} a month.
            - value: target / (save + cut)
              why: That builds the whole fund from nothing and ignores the @{money(have, 0)} already in it.
        verify: near(iterate(f(cash) = cash + save + cut, have, answer) / (core - cut), n)
        steps:
          - title: Ask what the lower rent does to the target
            text: |
              Rent is essential, so a month now takes only @{money(core - cut, 0)} to cover.
              $$@{n} \times @{money(core - cut, 0)} = @{money(target, 0)}$$
          - title: Find the new deposit
            text: |
              The money that no longer goes to rent joins what she was already saving.
              $$@{money(save, 0)} + @{money(cut, 0)} = @{money(save + cut, 0)}$$
          - title: Divide what is missing by the deposit
            text: |
              Her @{money(have, 0)} is a head start, so the deposits supply only the rest.
              $$\frac{@{money(target, 0)} - @{money(have, 0)}}{@{money(save + cut, 0)}} = @{months}\ \text{months}$$
        takeaway: Cutting an essential cost helps twice, since you save faster and need a smaller fund.
