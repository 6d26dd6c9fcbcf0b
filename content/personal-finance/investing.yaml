skills:
  - Compare cash, bonds and stocks by risk, return and liquidity
  - Find a total return from price change and dividends
  - Predict what a change in interest rates does to a bond fund
  - Judge how well a portfolio is diversified
  - Work out what fund fees cost over time
  - Find the trades that rebalance a portfolio
lessons:
  - id: risk-and-return
    title: Risk and Return
    cards:
      - title: Cash, bonds and stocks
        text: |
          - **Cash** in an insured savings account does not fall in dollars, but it may barely keep up with inflation.
          - A **bond** is a loan to a government or company that pays set interest. Its price moves moderately.
          - A **stock** is a share of a company. Owners are paid after lenders, so stocks swing the most, and over long periods they have earned the most.

          A **fund** holds many stocks or bonds at once. **Liquidity** is how quickly and cheaply you can turn something into cash. A fund sells in a day or so, while a house can take months.
      - title: Total return
        text: |
          An investment pays you in two ways: its price can change, and it can hand out cash, such as a stock's **dividends**. **Total return** adds both and divides by what you paid.

          You buy a share for \$20, collect \$1 in dividends and sell it for \$22.
          $$\frac{\$2 + \$1}{\$20} = 0.15 = 15\%$$
          If the price falls, its change is negative. If you **reinvest** a dividend, it buys more shares, which then rise or fall with the rest.
      - title: Returns multiply
        text: |
          Each year's return acts on what the year before left, so returns over several years are multiplied, not added. Write a 10% gain as 1.10 and a 10% loss as 0.90.
          $$\$1{,}000 \times 1.10 \times 0.90 = \$990$$
          The two do not cancel, because the loss is taken from a larger amount than the gain was earned on. The bigger the swings, the more this drags on growth.
    problems:
      - id: four-places-for-money
        title: Four places to put money
        skill: 1
        prompt: |
          Noah has inherited some money and is weighing four places to put it. Match each to the trade-off that it offers.
        match:
          - left: Insured savings account
            right: No price swings, least growth
            why: The balance cannot fall, and he pays for that safety with a low return.
          - left: High-quality bond fund
            right: Mild swings, steady interest
            why: Its borrowers owe set payments, which keeps its price within a narrower range than stocks.
          - left: Broad stock fund
            right: Big swings, sells in a day
            why: Its value follows uncertain company profits, but there are buyers on every trading day.
          - left: A rental house
            right: Can take months to sell
            why: Each house needs its own buyer, which makes it the least liquid of the four.
        steps:
          - title: Ask how fast each can become cash
            text: |
              Savings can be withdrawn at once, and both funds can be sold on any business day. Only the house has to wait for a buyer.
          - title: Ask which of the others can lose dollars
            text: |
              An insured deposit cannot. Both funds have market prices, so both can fall.
          - title: Tell lenders from owners
            text: |
              Bondholders are promised fixed payments and are paid first. Stockholders get whatever is left, so the stock fund swings far more.
        takeaway: Risk and liquidity are separate questions, since something can be easy to sell and still fall sharply.
      - id: total-return
        title: A year's return on a stock
        skill: 2
        variants:
          - {p0: 50, p1: 54, d: 0.50}
          - {p0: 80, p1: 74, d: 0.60}
          - {p0: 40, p1: 45, d: 0.30}
        let:
          div: 4 * d
          gain: p1 - p0 + div
        prompt: |
          Tia buys a stock at \$@{p0} a share. Over the next year it pays four dividends of @{money(d)} a share, which she keeps as cash, and it ends the year at \$@{p1}. What is her total return? Give a loss as a negative percent.
        number:
          answer: 100 * gain / p0
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (p1 - p0) / p0
              why: That is the price change alone. The dividends are part of her return.
            - value: 100 * (p1 - p0 + d) / p0
              why: That counts one dividend, but she received four.
            - value: 100 * gain / p1
              why: That divides by the ending price. A return is measured against what she paid.
        verify: near(p0 * (1 + answer / 100), sum([p1, d, d, d, d]))
        steps:
          - title: Find the change in price
            text: |
              Take the end minus the start, so that a fall comes out negative.
              $$\$@{p1} - \$@{p0} = @{money(p1 - p0, 0)}$$
          - title: Add the cash that the share paid
            text: |
              The dividends total $4 \times @{money(d)} = @{money(div)}$, and they are hers whatever the price did.
              $$@{money(p1 - p0, 0)} + @{money(div)} = @{money(gain)}$$
          - title: Compare with what she put in
            text: |
              The \$@{p0} that she paid is the money that produced this result.
              $$\frac{@{money(gain)}}{\$@{p0}} = @{fix(100 * gain / p0, 1)}\%$$
        takeaway: Total return is price change plus income, divided by the starting price.
      - id: home-for-the-money
        title: Fitting an investment to its purpose
        skill: 1
        variants:
          - {goal: 'This is her emergency fund. She may need all of it on any day, with no loss or penalty', key: savings}
          - {goal: 'She will not touch it for 30 years, can sit through bad years, and wants high expected growth without betting on one business', key: fund}
          - {goal: 'She will need it in exactly two years and not before, and wants to know today just how much she will have then', key: cd}
        prompt: |
          Rhea has \$8,000 to put away. @{goal}. Which choice fits best?
        choice:
          pick: key
          options:
            - id: savings
              text: An insured savings account
              why: Its strength is instant access, which she does not need here. Its rate is modest and can change at any time.
            - id: cd
              text: A two-year, fixed-rate CD
              why: A CD suits a fixed date. It charges a penalty for leaving early and offers little long-run growth.
            - id: fund
              text: A broad stock market fund
              why: It is easy to sell, but it could be far down on the day that she needs the money.
            - id: single
              text: Shares of one large company
              why: Even a large company can fall sharply or fail, and nothing else would cushion the loss.
        unverified: The key follows from the features of each product, with nothing to calculate.
        steps:
          - title: Name what this money must do above all
            text: |
              @{key == "savings" ? "An emergency gives no notice, so the money must be both liquid and safe. Growth comes last" : (key == "fund" ? "With decades to wait, she needs growth. A bad year does not force her to sell" : "The date is fixed and near, so she needs a certain result. She can give up access until then")}.
          - title: Decide whether she can accept price swings
            text: |
              @{key == "fund" ? "She can, and stocks reward that with the highest expected return. Savings and CDs would give up growth for a steadiness that she does not need" : "She cannot. Stocks can lose a third of their value within months, which rules out both the fund and the single company"}.
          - title: Choose between the two that remain
            text: |
              @{key == "savings" ? "A CD is safe, but it charges a penalty for early withdrawal. Only the savings account is safe and free to use on any day" : (key == "fund" ? "One company can fail and never recover. The broad fund spreads her money over many businesses" : "A savings rate can be cut at any time. The CD locks its rate for the two years, so she knows the final amount today")}.
        takeaway: Start from when and how surely you need the money, and only then look at return.
      - id: climb-back
        title: Recovering from two bad years
        skill: 2
        kind: chain
        variants:
          - {a: 20, b: 25}
          - {a: 10, b: 20}
          - {a: 30, b: 10}
        let:
          v1: 100 - a
          v2: v1 * (100 - b) / 100
        prompt: |
          A fund's total return is a loss of @{a}% in one year and a loss of @{b}% in the next. What total return does it need in the third year to get back to its starting value?
        number:
          answer: 100 * (100 - v2) / v2
          decimals: 1
          unit: '%'
          slips:
            - value: a + b
              why: That adds the two losses and reverses them, but each percent acts on a different amount.
            - value: 100 - v2
              why: That is the share of the starting value that was lost. The recovery is earned on the smaller amount left.
            - value: 100 * (a + b) / (100 - a - b)
              why: That adds the losses to get @{a + b}%. The second loss applies only to what the first one left.
        verify: near(prod([1 - a / 100, 1 - b / 100, 1 + answer / 100]), 1)
        steps:
          - title: Follow a round sum through both losses
            text: |
              Start with \$100. The second loss is taken from what the first one leaves.
              $$\begin{aligned} \$100 \times @{fix(1 - a / 100, 2)} &= \$@{v1} \\ \$@{v1} \times @{fix(1 - b / 100, 2)} &= \$@{v2} \end{aligned}$$
          - title: Find the dollars to win back
            text: |
              Getting to \$100 again takes a gain of $\$100 - \$@{v2} = \$@{100 - v2}$.
          - title: Measure that gain against what is left
            text: |
              Only \$@{v2} is still invested, so it has to do all the earning.
              $$\frac{\$@{100 - v2}}{\$@{v2}} \approx @{fix(100 * (100 - v2) / v2, 1)}\%$$
        takeaway: Undoing a loss takes a larger percent gain, because the gain starts from a smaller amount.
      - id: reinvested-dividend
        title: A return with the dividend reinvested
        skill: 2
        kind: chain
        variants:
          - {n: 100, p0: 50, d: 2, pm: 40, p1: 56}
          - {n: 200, p0: 30, d: 1, pm: 25, p1: 33}
          - {n: 150, p0: 80, d: 3, pm: 90, p1: 84}
        let:
          more: n * d / pm
          final: (n + more) * p1
          cost: n * p0
        prompt: |
          Hal buys @{n} shares of a fund at \$@{p0} each. Midyear, it pays a dividend of \$@{d} a share, and he reinvests all of it at that day's price of \$@{pm}. The year ends with the price at \$@{p1}. What is his total return for the year?
        number:
          answer: 100 * (final - cost) / cost
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (p1 - p0 + d) / p0
              why: That keeps the dividend as cash. It bought shares whose price then moved from \$@{pm} to \$@{p1}.
            - value: 100 * (p1 - p0) / p0
              why: That follows only the price, and misses the @{more} extra shares that he now owns.
            - value: 100 * (final - cost - n * d) / (cost + n * d)
              why: That counts the dividend as new money from his pocket, but the investment earned it.
        verify: near(1 + answer / 100, ((pm + d) / p0) * (p1 / pm))
        steps:
          - title: Turn the dividend into shares
            text: |
              He receives $@{n} \times \$@{d} = \$@{n * d}$ and spends it at the midyear price.
              $$\$@{n * d} \div \$@{pm} = @{more}\ \text{shares}$$
          - title: Value everything that he ends with
            text: |
              The dividend now lives in those shares, so it is not added again as cash.
              $$@{n + more} \times \$@{p1} = @{money(final, 0)}$$
          - title: Compare with his own outlay
            text: |
              The only money from his pocket was $@{n} \times \$@{p0} = @{money(cost, 0)}$.
              $$\frac{@{money(final, 0)} - @{money(cost, 0)}}{@{money(cost, 0)}} = @{fix(100 * (final - cost) / cost, 1)}\%$$
        takeaway: With dividends reinvested, track the number of shares and compare the ending value with what you paid.
  - id: bonds-and-diversification
    title: Bonds and Diversification
    cards:
      - title: Rates up, bond prices down
        text: |
          A bond's interest payments are fixed when it is issued. If new bonds start paying more, nobody will pay full price for an old one, so its price falls. If rates drop, the old bond's payments look generous, and its price rises.

          This happens even to bonds that are certain to be repaid. The more years a bond has left, the longer its old rate is locked in, and the further its price moves.
      - title: Duration sizes the move
        text: |
          A bond fund's **duration**, given in years, tells you how sensitive it is. For each percentage point that rates move, the fund's price moves the opposite way by about its duration, as a percent.

          With a duration of 3 years, a rise in rates from 4% to 6% is 2 points.
          $$-3 \times 2\% = -6\%$$
          The fund keeps paying interest meanwhile, called its **yield**. If that brings in 4% over the year, its total return is about $4\% - 6\% = -2\%$.
      - title: Spread the risks, not just the names
        text: |
          To **diversify** is to hold things that do not all suffer from the same event: many companies, industries and countries. It limits the harm from any one failure, though not from a fall in the whole market.

          Look inside your funds, since they may own the same things. If a \$10,000 fund keeps 4% in one company, and you also own \$600 of its stock, your stake in that company is
          $$\$400 + \$600 = \$1{,}000$$
    problems:
      - id: old-bond-new-rates
        title: A bond fund after rates move
        skill: 3
        variants:
          - {old: 3, now: 5, key: falls}
          - {old: 5, now: 3, key: rises}
        prompt: |
          A fund holds ten-year government bonds that pay a fixed @{old}% a year. Market rates on such bonds suddenly move from @{old}% to @{now}%. What happens right away to the fund's share price, and to the dollars of interest that its bonds pay?
        choice:
          pick: key
          options:
            - id: falls
              text: Price falls, interest is unchanged
              why: Prices fall when new bonds pay more than the old ones. Here new bonds pay less.
            - id: rises
              text: Price rises, interest is unchanged
              why: Prices rise when new bonds pay less than the old ones. Here new bonds pay more.
            - id: resets
              text: Price holds, interest moves to @{now}%
              why: That is how a savings account behaves. These bonds have their payments fixed.
            - id: nothing
              text: Price holds, interest is unchanged
              why: The government promises the payments, not the price at which the bonds can be sold along the way.
        verify: 'price = sumOf(f(k) = old / (1 + now / 100)^k, 1, 10) + 100 / (1 + now / 100)^10; answer == (price < 100 ? "falls" : "rises")'
        steps:
          - title: Ask what is fixed by the bond's contract
            text: |
              Each \$1,000 bond in the fund pays \$@{10 * old} a year until it is repaid. Market rates cannot change that.
          - title: Look at a buyer's other choice
            text: |
              A new \$1,000 bond now pays \$@{10 * now} a year, which is \$20 @{now > old ? "more" : "less"} than one of the fund's.
          - title: Find what has to adjust
            text: |
              Since the payments cannot move, the price does. Buyers will @{now > old ? "take the old bonds only at a discount" : "pay extra for the old bonds"}, so the fund's share price @{key}.
        takeaway: A bond's payments are fixed, so its price moves opposite to market rates.
      - id: best-diversified
        title: Comparing four portfolios
        skill: 4
        prompt: |
          Four friends each have \$20,000 in stocks, split evenly among the holdings described. Whose portfolio is the best diversified?
        choice:
          right: One fund that tracks the whole world's market
          wrong:
            - text: Five funds that each track US technology firms
              why: Five funds sound varied, but they own mostly the same companies in one industry.
            - text: Thirty bank stocks from ten different countries
              why: The countries differ, but a banking crisis could hit all thirty together.
            - text: Four famous companies in four different industries
              why: The industries differ, but one company's failure would take a quarter of the money.
        steps:
          - title: Look through each holding to the companies inside
            text: |
              The number of holdings can mislead. One world fund owns thousands of companies, while five technology funds largely repeat one another.
          - title: Find the single event that would hurt each most
            text: |
              A slump in one industry would hit all the technology funds, or all the banks. One bankruptcy would cost the owner of four stocks $\$20{,}000 \div 4 = \$5{,}000$.
          - title: Keep the portfolio with no such weak point
            text: |
              The world fund spreads across companies, industries and countries at once. It can still fall, but no one firm or industry decides its fate.
        takeaway: Diversification is measured by how many different risks you hold, not how many funds or stocks.
      - id: duration-in-dollars
        title: Estimating a bond fund's new value
        skill: 3
        variants:
          - {V: 20000, D: 6, r0: 4, r1: 4.5}
          - {V: 15000, D: 8, r0: 5, r1: 4.25}
          - {V: 30000, D: 4, r0: 3, r1: 4.5}
        let:
          move: abs(r1 - r0)
          change: -V * D * (r1 - r0) / 100
        prompt: |
          Vera has @{money(V, 0)} in a bond fund with a duration of @{D} years. Interest rates suddenly go from @{r0}% to @{r1}%. A fund's price moves by about its duration, in percent, for each percentage point that rates move. By that rule, what is her holding now worth?
        number:
          answer: V + change
          unit: $
          slips:
            - value: V - change
              why: That moves the price in the same direction as rates. Bond prices go the opposite way.
            - value: V + change / D
              why: That moves the price by only the change in rates, without multiplying by the duration.
            - value: abs(change)
              why: That is the size of the change, not the value of the holding afterward.
        verify: near((1 - answer / V) * 100 / D + r0, r1)
        steps:
          - title: Find the size and direction of the rate move
            text: |
              Rates @{r1 > r0 ? "rose" : "fell"} by @{move} percentage points. That makes the fund's older bonds @{r1 > r0 ? "less" : "more"} attractive, so its price @{r1 > r0 ? "falls" : "rises"}.
          - title: Scale the move by the duration
            text: |
              A full point would move the price by @{D}%.
              $$@{move} \times @{D}\% = @{D * move}\%$$
          - title: Apply it to her holding
            text: |
              That share of @{money(V, 0)} is a @{r1 > r0 ? "loss" : "gain"} of @{money(abs(change), 0)}.
              $$@{money(V, 0)} @{r1 > r0 ? "-" : "+"} @{money(abs(change), 0)} = @{money(V + change, 0)}$$
        takeaway: Multiply the change in rates by the duration, and move the price the other way.
      - id: rank-bond-funds
        title: Three bond funds in a year of rising rates
        skill: 3
        kind: chain
        variants:
          - {up: 0.5, y1: 4.5, D1: 4, y2: 2.5, D2: 1, y3: 5, D3: 12}
          - {up: 0.25, y1: 4, D1: 6, y2: 2.5, D2: 2, y3: 5, D3: 16}
        let:
          t1: y1 - D1 * up
          t2: y2 - D2 * up
          t3: y3 - D3 * up
        prompt: |
          Each of these bond funds pays its yield for a year. At the end of the year, all interest rates rise by @{up} percentage points. Use duration to estimate each fund's total return, and order the funds **best first**.

          | Fund | Yield | Duration |
          |---|--:|--:|
          | Short | @{y2}% | @{plural(D2, "year")} |
          | Medium | @{y1}% | @{D1} years |
          | Long | @{y3}% | @{D3} years |
        order:
          - text: Medium fund
            why: Its yield covers its price drop with @{t1}% to spare, the most of the three.
          - text: Short fund
            why: It loses the least in price, but its low yield leaves it only @{t2}%.
          - text: Long fund
            why: Its price drops @{D3 * up}%, which more than cancels its lead in yield.
        verify: worth(y, D) = 1000 + 10 * y - 1000 * D * up / 100; worth(y1, D1) > worth(y2, D2) and worth(y2, D2) > worth(y3, D3)
        steps:
          - title: Estimate each fund's drop in price
            text: |
              Multiply each duration by the rise in rates. For Short, Medium and Long,
              $$\begin{aligned} @{D2} \times @{up}\% &= @{D2 * up}\% \\ @{D1} \times @{up}\% &= @{D1 * up}\% \\ @{D3} \times @{up}\% &= @{D3 * up}\% \end{aligned}$$
          - title: Set each drop against the year's interest
            text: |
              Total return counts the yield as well as the price.
              $$\begin{aligned} @{y2}\% - @{D2 * up}\% &= @{t2}\% \\ @{y1}\% - @{D1 * up}\% &= @{t1}\% \\ @{y3}\% - @{D3 * up}\% &= @{t3}\% \end{aligned}$$
          - title: Rank the results
            text: |
              Medium beats Short because, for a rise this small, its extra yield outweighs its extra loss. Long's does not, so it comes last.
        takeaway: A bond fund's return is its yield plus its price change, so neither column alone picks the winner.
      - id: hidden-overlap
        title: One company held three ways
        skill: 4
        kind: chain
        variants:
          - {A: 30000, a: 6, B: 15000, b: 20, C: 5000, drop: 50}
          - {A: 20000, a: 5, B: 12000, b: 15, C: 8000, drop: 40}
          - {A: 50000, a: 4, B: 20000, b: 20, C: 10000, drop: 60}
        let:
          total: A + B + C
          stake: A * a / 100 + B * b / 100 + C
          loss: stake * drop / 100
        prompt: |
          The table shows Dara's whole portfolio, and the share of each holding that is invested in a company called Zentra. If Zentra's stock falls @{drop}% and no other stock moves, what percent of her portfolio does she lose?

          | Holding | Value | In Zentra |
          |---|--:|--:|
          | Market fund | @{money(A, 0)} | @{a}% |
          | Tech fund | @{money(B, 0)} | @{b}% |
          | Zentra stock | @{money(C, 0)} | 100% |
        number:
          answer: 100 * loss / total
          decimals: 1
          unit: '%'
          slips:
            - value: C * drop / total
              why: That counts only the shares that she holds directly. Both funds own Zentra too.
            - value: 100 * stake / total
              why: That is her whole stake in Zentra, but the stock loses only @{drop}% of its value.
            - value: (a + b + 100) / 3 * drop / 100
              why: That averages the three percents as if the holdings were the same size.
        verify: left(v, s) = v * (1 - s / 100) + v * s / 100 * (1 - drop / 100); near(left(A, a) + left(B, b) + left(C, 100), (A + B + C) * (1 - answer / 100))
        steps:
          - title: Find the dollars of Zentra inside each fund
            text: |
              Owning a fund means owning a slice of everything in it.
              $$\begin{aligned} @{fix(a / 100, 2)} \times @{money(A, 0)} &= @{money(A * a / 100, 0)} \\ @{fix(b / 100, 2)} \times @{money(B, 0)} &= @{money(B * b / 100, 0)} \end{aligned}$$
          - title: Apply the fall to her whole stake
            text: |
              With the @{money(C, 0)} that she holds directly, she has @{money(stake, 0)} riding on one company.
              $$@{fix(drop / 100, 2)} \times @{money(stake, 0)} = @{money(loss, 0)}$$
          - title: Compare the loss with the portfolio
            text: |
              The three holdings were worth @{money(total, 0)} together.
              $$\frac{@{money(loss, 0)}}{@{money(total, 0)}} = @{fix(100 * loss / total, 1)}\%$$
        takeaway: Add up a company across all your funds to see how much really depends on it.
  - id: fees-and-rebalancing
    title: Fees and Rebalancing
    cards:
      - title: A fee that you never see billed
        text: |
          A fund's **expense ratio** is the percent of your whole balance that it takes each year, in good years and bad. At 0.50%, a balance of \$8,000 pays
          $$0.0050 \times \$8{,}000 = \$40$$
          Some funds also charge a **load**, a one-time sales fee. A 3% load on a purchase leaves only 97% of your money to be invested.
      - title: Fees compound too
        text: |
          Each dollar paid in fees also stops growing. To estimate the long-run cost, subtract the expense ratio from the yearly return, and compound what is left.

          Over 40 years, \$1,000 earning 6% grows to about \$10,286. With a 1% expense ratio it earns 5%.
          $$\$1{,}000 \times 1.05^{40} \approx \$7{,}040$$
          A fee that sounds like one part in a hundred has taken nearly a third of the result.
        figures:
          - alt: Two curves start at 1,000 dollars and spread apart. After 40 years, the one with no fee is near 10,300 dollars and the one with a 1% fee is near 7,000.
            plot: |
              x 0..40 "Years" step=10
              y 0..12000 "Balance ($)" step=3000
              axes height=140
              fn 1000*1.06^x "No fee" at=32
              fn 1000*1.05^x "1% fee" dashed at=33 below-right
      - title: Rebalancing
        text: |
          Your **target mix** sets how much risk you take. As prices move, the mix drifts. To **rebalance**, apply the target percents to the **current** total, then trade the differences.

          With a 50/50 target, \$7,000 in stocks and \$5,000 in bonds should each be
          $$0.50 \times \$12{,}000 = \$6{,}000$$
          So sell \$1,000 of stocks and buy bonds with it. You could instead add \$2,000 of new money to bonds. That takes more, because the stocks are not coming down to meet them.
    problems:
      - id: fee-in-dollars
        title: Two expense ratios in dollars
        skill: 5
        variants:
          - {V: 40000, hi: 0.85, lo: 0.05}
          - {V: 25000, hi: 1.10, lo: 0.20}
          - {V: 60000, hi: 0.75, lo: 0.10}
        let:
          f1: V * hi / 100
          f2: V * lo / 100
        prompt: |
          Gus keeps an average balance of @{money(V, 0)} in a fund with a yearly expense ratio of @{hi}%. A fund with the same holdings charges @{lo}%. How much would he save in fees each year by using the cheaper one?
        choice:
          show: '@{money(it, 0)}'
          right: {value: f1 - f2}
          wrong:
            - value: f1
              why: That is all he pays now. The cheaper fund would still charge @{money(f2, 0)}.
            - value: 10 * (f1 - f2)
              why: That moves the decimal point only one place. As a decimal, @{hi}% is @{fix(hi / 100, 4)}.
            - value: f2
              why: That is the cheaper fund's fee, not the gap between the two.
        verify: near(V * (1 - hi / 100) + answer, V * (1 - lo / 100))
        steps:
          - title: Write each ratio as a decimal
            text: |
              Percent means hundredths, even when the percent already has a decimal point. So @{hi}% is @{fix(hi / 100, 4)}, and @{lo}% is @{fix(lo / 100, 4)}.
          - title: Charge each on the whole balance
            text: |
              An expense ratio applies to all that he has in the fund, not just to the year's gain.
              $$\begin{aligned} @{fix(hi / 100, 4)} \times @{money(V, 0)} &= @{money(f1, 0)} \\ @{fix(lo / 100, 4)} \times @{money(V, 0)} &= @{money(f2, 0)} \end{aligned}$$
          - title: Take the difference
            text: |
              The holdings are the same, so the higher fee buys him nothing.
              $$@{money(f1, 0)} - @{money(f2, 0)} = @{money(f1 - f2, 0)}$$
        takeaway: Turn an expense ratio into dollars a year to see what a fund really charges you.
      - id: back-to-target
        title: A trade that restores the mix
        skill: 6
        variants:
          - {S: 56000, B: 24000, t: 60}
          - {S: 39000, B: 21000, t: 70}
          - {S: 43000, B: 7000, t: 80}
        let:
          total: S + B
          goal: total * t / 100
          trade: S - goal
        prompt: |
          Ivy's target is @{t}% stocks and @{100 - t}% bonds. She now has @{money(S, 0)} in stocks and @{money(B, 0)} in bonds. With no money added or withdrawn, which transfer between them restores her target?
        choice:
          show: '@{money(abs(it), 0)} from @{it > 0 ? "stocks to bonds" : "bonds to stocks"}'
          right: {value: trade}
          wrong:
            - value: -trade
              why: That moves money into the side that is already above its target.
            - value: 2 * trade
              why: That adds one side's excess to the other's shortfall. They are the same dollars, and one transfer fixes both.
            - value: trade * S / total
              why: That applies the @{abs(100 * trade / total)}-point drift to her stocks alone. The percents are shares of the whole portfolio.
        verify: near((S - answer) / (B + answer), t / (100 - t))
        steps:
          - title: Find the total that the target applies to
            text: |
              A transfer moves money inside the portfolio, so this total stays the same.
              $$@{money(S, 0)} + @{money(B, 0)} = @{money(total, 0)}$$
          - title: Put the stock target in dollars
            text: |
              Once stocks are right, bonds must be too, since they are the remainder.
              $$@{fix(t / 100, 2)} \times @{money(total, 0)} = @{money(goal, 0)}$$
          - title: Compare with what she holds
            text: |
              Her stocks are @{trade > 0 ? "above" : "below"} that, so the difference moves @{trade > 0 ? "from stocks to bonds" : "from bonds to stocks"}.
              $$@{money(max(S, goal), 0)} - @{money(min(S, goal), 0)} = @{money(abs(trade), 0)}$$
        takeaway: Apply the target percents to today's total, and trade the difference.
      - id: decades-of-fees
        title: What a higher fee costs over decades
        skill: 5
        kind: chain
        variants:
          - {P: 10000, r: 7, lo: 0.1, hi: 1.1, n: 30}
          - {P: 20000, r: 6, lo: 0.2, hi: 1, n: 25}
          - {P: 15000, r: 8, lo: 0.3, hi: 1.5, n: 20}
        let:
          g1: 1 + (r - lo) / 100
          g2: 1 + (r - hi) / 100
          A: P * g1^n
          B: P * g2^n
        prompt: |
          Two funds both earn @{r}% a year before fees. Their expense ratios are @{lo}% and @{hi}%. Take each fund's yearly growth to be @{r}% minus its ratio. If you invest @{money(P, 0)} for @{n} years, how much more do you end with in the cheaper fund, to the nearest dollar?
        number:
          answer: A - B
          decimals: 0
          tolerance: 3
          unit: $
          slips:
            - value: P * (hi - lo) / 100 * n
              why: That charges the extra fee on the starting amount only. It is charged on a growing balance, and the money taken stops growing.
            - value: P * (1 + (hi - lo) / 100)^n - P
              why: That compounds the gap in fees by itself. Grow each fund at its own rate, and subtract at the end.
            - value: P * (1 + r / 100)^n - B
              why: That compares the costly fund with a free one, but the cheaper fund charges @{lo}%.
        verify: grow(fee) = iterate(f(bal) = bal + bal * r / 100 - bal * fee / 100, P, n); near(grow(hi) + answer, grow(lo))
        steps:
          - title: Find the growth that you keep in each fund
            text: |
              The fee comes out of every year's return.
              $$\begin{aligned} @{r}\% - @{lo}\% &= @{r - lo}\% \\ @{r}\% - @{hi}\% &= @{r - hi}\% \end{aligned}$$
          - title: Compound each fund separately
            text: |
              Only the money left after one year's fee goes on to grow in the next.
              $$\begin{aligned} &@{money(P, 0)} \times @{g1}^@{n} \\ &\approx @{money(A)} \end{aligned}$$
              $$\begin{aligned} &@{money(P, 0)} \times @{g2}^@{n} \\ &\approx @{money(B)} \end{aligned}$$
          - title: Compare the ending balances
            text: |
              The gap holds both the extra fees and all the growth that they would have earned.
              $$\begin{aligned} &@{money(A)} - @{money(B)} \\ &\approx @{money(A - B, 0)} \end{aligned}$$
        takeaway: A small yearly fee compounds into a large share of a long-term balance.
      - id: rebalance-with-deposit
        title: Rebalancing without selling
        skill: 6
        kind: chain
        variants:
          - {V: 50000, t: 60, up: 20, down: 5}
          - {V: 40000, t: 75, up: 10, down: 4}
          - {V: 80000, t: 70, up: 25, down: 10}
        let:
          S0: V * t / 100
          B0: V - S0
          S: S0 * (100 + up) / 100
          B: B0 * (100 - down) / 100
          total: S * 100 / t
        prompt: |
          Sean starts the year with @{money(V, 0)}, exactly at his target of @{t}% stocks and @{100 - t}% bonds. His stocks then gain @{up}%, and his bonds lose @{down}%. He does not want to sell anything. How much new money must he put into bonds to get back to his target?
        number:
          answer: total - S - B
          unit: $
          slips:
            - value: (S + B) * (100 - t) / 100 - B
              why: That would work as a transfer out of stocks. New money leaves the stocks as they are and raises the total, so more is needed.
            - value: B0 - B
              why: That only replaces what the bonds lost. They must also keep pace with the stocks' gain.
            - value: total - S
              why: That is the whole amount that he should have in bonds, and he still holds @{money(B, 0)} of them.
        verify: near(V * t * (1 + up / 100) / (V * (100 - t) * (1 - down / 100) + 100 * answer), t / (100 - t))
        steps:
          - title: Bring each holding up to date
            text: |
              He began with @{money(S0, 0)} in stocks and @{money(B0, 0)} in bonds.
              $$\begin{aligned} @{money(S0, 0)} \times @{fix(1 + up / 100, 2)} &= @{money(S, 0)} \\ @{money(B0, 0)} \times @{fix(1 - down / 100, 2)} &= @{money(B, 0)} \end{aligned}$$
          - title: Build the new total around the part that stays put
            text: |
              The deposit changes the total but not the stocks, so @{money(S, 0)} must be @{t}% of the new total.
              $$\frac{@{money(S, 0)}}{@{fix(t / 100, 2)}} = @{money(total, 0)}$$
          - title: Find the money that is missing
            text: |
              He has @{money(S + B, 0)} in all now, and the deposit supplies the rest.
              $$@{money(total, 0)} - @{money(S + B, 0)} = @{money(total - S - B, 0)}$$
        takeaway: To rebalance with new money, find the total at which your overweight holding is back at its target share.
      - id: load-or-ratio
        title: A one-time load or a higher yearly fee
        skill: 5
        kind: chain
        variants:
          - {P: 10000, load: 5, lo: 0.5, hi: 1.5, n: 3}
          - {P: 10000, load: 4, lo: 0.6, hi: 1.4, n: 15}
          - {P: 20000, load: 5, lo: 0.7, hi: 1.2, n: 6}
        let:
          g1: 1.07 - lo / 100
          g2: 1.07 - hi / 100
          fee: P * load / 100
          A: (P - fee) * g1^n
          B: P * g2^n
        prompt: |
          You will invest @{money(P, 0)} for @{n} years in one of two funds. Each grows by 7% a year minus its expense ratio. A load is taken from your money before it is invested. Which fund ends higher, and by about how much?

          | Fund | Load | Expense ratio |
          |---|--:|--:|
          | Elm | @{load}% | @{lo}% |
          | Fir | None | @{hi}% |
        choice:
          show: '@{it > 0 ? "Elm" : "Fir"}, by @{money(abs(it), 0)}'
          right: {value: A - B}
          wrong:
            - value: P * g1^n - B
              why: That compares only the expense ratios and ignores Elm's load.
            - value: P * g1^n - fee - B
              why: That takes the @{money(fee, 0)} load off at the end. It is paid at the start, so its growth is lost too.
            - value: -fee * g2^n
              why: That counts the load but grows both funds at Fir's rate, missing Elm's lower yearly fee.
        verify: grow(v, ratio) = iterate(f(bal) = bal + bal * (7 - ratio) / 100, v, n); near(answer + grow(P, hi), grow(P, lo) * (1 - load / 100))
        steps:
          - title: Find what each fund starts with
            text: |
              Elm's load takes $@{load / 100} \times @{money(P, 0)} = @{money(fee, 0)}$, so only @{money(P - fee, 0)} is invested. Fir invests it all.
          - title: Grow each at its rate after fees
            text: |
              Elm starts behind but earns @{7 - lo}% a year, against Fir's @{7 - hi}%.
              $$\begin{aligned} &@{money(P - fee, 0)} \times @{g1}^@{n} \\ &\approx @{money(A)} \end{aligned}$$
              $$\begin{aligned} &@{money(P, 0)} \times @{g2}^@{n} \\ &\approx @{money(B)} \end{aligned}$$
          - title: See whether the faster fund has caught up
            text: |
              After @{n} years, Elm's lower yearly fee has @{A > B ? "more than" : "not yet"} made up for its load.
              $$\begin{aligned} &@{money(max(A, B))} - @{money(min(A, B))} \\ &\approx @{money(abs(A - B), 0)} \end{aligned}$$
        takeaway: A one-time fee matters most over a short stay, and a yearly fee over a long one.
