skills:
  - Record transactions in the current and financial accounts
  - Link net exports to saving, investment and capital flows
  - Convert prices and find a real exchange rate
  - Estimate an exchange rate from purchasing power parity
  - Follow a change in interest rates to the currency and trade
  - Compare policy under fixed and floating exchange rates
lessons:
  - id: balance-of-payments
    title: Trade and Capital Flows
    cards:
      - title: Two accounts
        text: |
          The **current account** records trade in goods and services, income such as wages, interest and dividends, and transfers such as gifts. Money received from abroad counts as a plus, and money paid as a minus.

          The **financial account** records trade in assets. Selling assets to foreigners is a **capital inflow**, and buying foreign assets is an outflow.

          Apart from small items and errors, which we ignore, the two offset each other. A current account deficit of \$20 billion is paid for by a net capital inflow of \$20 billion.
      - title: Saving that goes abroad
        text: |
          **National saving** is output less consumption and government purchases. It equals private saving minus the budget deficit. Since $Y = C + I + G + NX$,
          $$S - I = NX$$
          A country that saves more than it invests lends the rest abroad, and has positive net exports.

          A **small open economy** takes the world's real interest rate as given. Here, at 5%, it saves 50 and invests 30, so its net exports are 20.
        figures:
          - alt: At a world rate of 5 percent, the investment line is at 30 and the saving line is at 50.
            plot: |
              x 0..80 "Saving, investment" step=10
              y 0..8 "Real rate (%)" step=1
              axes height=160
              line 10,1 70,7 "S" at=66
              line 10,7 70,1 "I" at=66
              hline 5
              point 30,5
              point 50,5
    problems:
      - id: four-transactions
        title: Four payments across a border
        skill: 1
        prompt: |
          Match each transaction to its place in **Canada's** balance of payments. Ignore the bank transfer that settles it.
        match:
          - left: A German tourist pays a Toronto hotel
            right: Current account, receipt
            why: Canada exports a service, even though the buyer comes to it.
          - left: A Canadian firm pays dividends to Japan
            right: Current account, payment
            why: Income on an asset is a current item, since no asset changes owner.
          - left: A French fund buys Canadian bonds
            right: Financial account, inflow
            why: Canada sells an asset to a foreigner.
          - left: A Canadian firm buys a mine in Chile
            right: Financial account, outflow
            why: A resident acquires a foreign asset.
        steps:
          - title: Ask whether an asset changes owner
            text: |
              The bonds and the mine do, so they belong in the financial account.
          - title: Place the other two
            text: |
              A hotel stay is a service, and a dividend is income earned on shares already owned. Both are current items.
          - title: Follow the direction of the money
            text: |
              The tourist and the fund pay Canada. The dividends and the price of the mine go abroad.
        takeaway: Buying an asset goes in the financial account, but the income that it earns goes in the current account.
      - id: inflow-from-table
        title: Financing a year's payments
        skill: 1
        kind: chain
        variants:
          - {X: 300, M: 380, A: 40, B: 25, T: 10, O: 50}
          - {X: 450, M: 490, A: 20, B: 55, T: 15, O: 70}
          - {X: 520, M: 470, A: 30, B: 45, T: 5, O: 110}
        let:
          C: X - M + A - B - T
        prompt: |
          The table gives all of a country's current transactions for a year. Its residents, including its central bank, also bought \$@{O} billion of foreign assets. How many billions of its own assets must foreigners have bought?

          | Item | \$ billion |
          |---|---|
          | Exports | @{X} |
          | Imports | @{M} |
          | Income from abroad | @{A} |
          | Income paid abroad | @{B} |
          | Gifts sent abroad | @{T} |
        number:
          answer: O - C
          slips:
            - value: -C
              why: That is the net capital inflow. Foreigners' purchases must also offset what residents bought abroad.
            - value: O - X + M
              why: That uses the trade balance alone, without income and gifts.
            - value: O + C
              why: That reverses the current account. A deficit needs more foreign money, and a surplus needs less.
        verify: X + A + answer == M + B + T + O
        steps:
          - title: Total the current account
            text: |
              Exports and income bring in @{X + A} billion. Imports, income paid and gifts take out @{M + B + T}.
              $$@{X + A} - @{M + B + T} = @{C}$$
          - title: Find the net flow of capital
            text: |
              The accounts offset each other, so this @{C < 0 ? "deficit means a net inflow" : "surplus means a net outflow"} of @{abs(C)} billion.
          - title: Allow for what residents bought
            text: |
              Foreigners must have bought @{abs(C)} billion @{C < 0 ? "more" : "less"} than residents did.
              $$@{O} @{signed(-C)} = @{O - C}$$
        takeaway: Across both accounts, the money coming in equals the money going out.
      - id: net-exports-from-saving
        title: Trade from the saving figures
        skill: 2
        variants:
          - {S: 400, T: 300, G: 380, I: 370}
          - {S: 520, T: 410, G: 450, I: 390}
          - {S: 300, T: 360, G: 330, I: 400}
        let:
          N: S + T - G
        prompt: |
          In billions of dollars, a country has private saving of @{S}, net taxes of @{T}, government purchases of @{G} and investment of @{I}. No income or transfers cross its border. What is its trade balance?
        choice:
          show: 'A @{it > 0 ? "surplus" : "deficit"} of @{abs(it)} billion'
          right: {value: N - I}
          wrong:
            - value: I - N
              why: That reverses the sign. Saving above investment means a trade surplus, and investment above saving means a deficit.
            - value: S - I
              why: That uses private saving alone, leaving out the government's budget.
            - value: S + G - T - I
              why: That gets public saving backward. It is taxes minus purchases.
        verify: 'C = 2000 - T - S; C + I + G + answer == 2000'
        steps:
          - title: Find what the government saves
            text: |
              It runs a @{T > G ? "surplus" : "deficit"}, so public saving is $@{T} - @{G} = @{T - G}$ billion.
          - title: Find what the whole nation saves
            text: |
              This is the output that neither households nor the government use up.
              $$@{S} @{signed(T - G)} = @{N}$$
          - title: Compare that with investment at home
            text: |
              $$NX = @{N} - @{I} = @{N - I}$$
              The country @{N > I ? "sells its spare output abroad, and lends the proceeds" : "imports the shortfall, and borrows abroad to pay for it"}.
        takeaway: Net exports are national saving minus domestic investment.
      - id: deficit-at-world-rate
        title: A budget deficit in a small economy
        skill: 2
        kind: chain
        variants:
          - {r: 5, G: 30}
          - {r: 3, G: 10}
          - {r: 6, G: 50}
        let:
          S: 40 + 20 * r
          I: 200 - 20 * r
        prompt: |
          The graph shows national saving (S) and investment (I) in a small economy that borrows and lends freely at a world real rate of @{r}%. A new budget deficit then cuts national saving by \$@{G} billion at every rate. What are net exports afterward, in billions? Give a trade deficit as negative.
        figures:
          - alt: Saving and investment are both 120 billion dollars at 4 percent. Each extra point adds 20 billion to saving, and takes 20 billion from investment.
            plot: |
              x 40..200 "Saving, investment ($ billion)" step=20
              y 0..8 "Real rate (%)" step=1
              axes height=190
              line 60,1 180,7 "S" at=174
              line 60,7 180,1 "I" at=174
        number:
          answer: S - G - I
          slips:
            - value: S - I
              why: That is the trade balance before the budget deficit.
            - value: -G
              why: That is the change in net exports, which did not start at zero.
            - value: S + G - I
              why: That adds the deficit to saving, but government borrowing uses saving up.
        verify: near(answer, integrate(f(z) = 40, 4 + G / 40, 10) - integrate(h(z) = 40, r, 10))
        steps:
          - title: Read both lines at the world rate
            text: |
              At @{r}%, the country saves @{S} billion and invests @{I} billion.
          - title: Apply the deficit
            text: |
              Saving falls to $@{S} - @{G} = @{S - G}$. The country is too small to move the world rate, so investment stays the same.
          - title: Let trade cover the difference
            text: |
              Net exports equal the saving that is not invested at home.
              $$@{S - G} - @{I} = @{S - G - I}$$
        takeaway: In a small open economy, a budget deficit crowds out net exports in place of investment.
      - id: import-limit-and-balance
        title: A quota aimed at a trade deficit
        skill: 2
        kind: chain
        prompt: |
          A small country with a floating currency has a trade deficit. It imposes a quota that cuts its imports of cars. Its output, national saving and investment are all unchanged. What happens to its overall trade deficit?
        choice:
          right: It stays the same, as the currency rises
          wrong:
            - text: It shrinks by the value of the cars kept out
              why: That holds all other trade fixed, but the deficit must still equal investment minus saving.
            - text: It stays the same, as the currency weakens
              why: Buying fewer imports means selling less of the currency, which makes it stronger.
            - text: It widens, as more capital flows in
              why: The net inflow is investment minus saving, and neither has changed.
        steps:
          - title: Ask what fixes the overall balance
            text: |
              Net exports equal saving minus investment. Neither changes, so the deficit cannot.
          - title: Follow the currency market
            text: |
              Residents sell less of their currency to pay for foreign cars, so its value rises.
          - title: Find what offsets the missing cars
            text: |
              The stronger currency cuts exports and raises other imports, until the deficit is as large as before.
        takeaway: A trade barrier changes the trade balance only if it changes saving or investment.
  - id: exchange-rates-and-prices
    title: Exchange Rates and Prices
    cards:
      - title: Nominal and real exchange rates
        text: |
          A **nominal exchange rate** is the price of one currency in another. Let $E$ be the foreign currency that one dollar buys. A rise in $E$ is an **appreciation** of the dollar.

          The **real exchange rate** compares goods, by putting both prices in one currency:
          $$\text{real rate} = \frac{E \times P_\text{home}}{P_\text{abroad}}$$
          At 10 pesos a dollar, a \$30 basket costs 300 pesos. If it sells for 200 pesos abroad, the real rate is 1.5. The higher it is, the harder home goods are to sell.
      - title: Purchasing power parity
        text: |
          **Purchasing power parity** (PPP) is the exchange rate at which the same goods cost the same in both countries:
          $$E_\text{PPP} = \frac{P_\text{abroad}}{P_\text{home}}$$
          If a basket costs \$50 or 400 crowns, it is 8 crowns a dollar. If a dollar actually buys 10 crowns, a crown is worth \$0.10 in place of \$0.125, so it is 20% **undervalued**.

          PPP predicts that a currency with higher inflation loses value. It is only a long-run guide, since many things cannot be traded.
    problems:
      - id: hotel-bill
        title: A hotel bill after the rate moves
        skill: 3
        variants:
          - {P: 7200, a: 18, b: 20}
          - {P: 6000, a: 20, b: 16}
          - {P: 9000, a: 15, b: 18}
        prompt: |
          An American books a hotel stay that costs @{P} pesos. Before she pays, the exchange rate moves from @{a} to @{b} pesos per dollar. By how much does her bill change in dollars? Give a fall as negative.
        number:
          answer: P / b - P / a
          unit: $
          slips:
            - value: P / a - P / b
              why: That has the direction backward. The more pesos a dollar buys, the fewer dollars she needs.
            - value: P / b
              why: That is the new bill, not its change.
        verify: near((P / a + answer) * b, P)
        steps:
          - title: Convert the bill at the old rate
            text: |
              Each dollar covers @{a} pesos, so divide to get dollars.
              $$\frac{@{P}}{@{a}} = @{P / a}$$
          - title: Convert it at the new rate
            text: |
              The price in pesos has not changed.
              $$\frac{@{P}}{@{b}} = @{P / b}$$
          - title: Compare the two bills
            text: |
              The dollar has @{b > a ? "appreciated, so foreign goods cost her less" : "depreciated, so foreign goods cost her more"}.
              $$@{P / b} - @{P / a} = @{P / b - P / a}$$
        takeaway: A stronger currency makes foreign goods cheaper, and a weaker one makes them costlier.
      - id: real-rate-of-baskets
        title: Trading one basket for another
        skill: 3
        variants:
          - {H: 150, F: 100, d: 1.25}
          - {H: 180, F: 200, d: 1.2}
          - {H: 231, F: 150, d: 1.1}
        prompt: |
          A basket of goods costs \$@{H} in the United States and @{F} euros in Spain. One **euro** costs \$@{fix(d, 2)}. What is the real exchange rate, in Spanish baskets per US basket?
        number:
          answer: H / d / F
          decimals: 2
          slips:
            - value: H * d / F
              why: That treats the quote as euros per dollar, but it is dollars per euro.
            - value: F * d / H
              why: That is US baskets per Spanish basket.
            - value: H / F
              why: That compares dollars with euros, without converting either.
        verify: near(answer * F * d, H)
        steps:
          - title: Put both prices in one currency
            text: |
              The quote is in dollars per euro, so the Spanish basket costs
              $$@{F} \times \$@{fix(d, 2)} = \$@{F * d}$$
          - title: Sell one basket and buy the other
            text: |
              A US basket brings \$@{H}, to be spent at that price.
              $$\frac{@{H}}{@{F * d}} = @{fix(H / d / F, 2)}$$
          - title: Interpret the result
            text: |
              It is @{H > F * d ? "above" : "below"} 1, so goods are @{H > F * d ? "costlier" : "cheaper"} in the United States than in Spain.
        takeaway: Check which way a rate is quoted, and put both prices in one currency before comparing them.
      - id: rank-by-parity
        title: Four currencies against parity
        skill: 4
        kind: chain
        prompt: |
          A basket costs \$50 in the United States. The table gives its local price in four countries, and the local currency that a dollar buys. Judged by purchasing power parity, order the currencies from most **undervalued** to most overvalued.

          | Currency | Basket | Per dollar |
          |---|---|---|
          | Crown | 600 | 10 |
          | Dinar | 90 | 3 |
          | Franc | 60 | 0.8 |
          | Peso | 4000 | 100 |
        order:
          - text: The dinar
            why: The basket costs only \$30 there, so the dinar is 40% below parity.
          - text: The peso
            why: The basket costs \$40, so the peso is 20% below parity.
          - text: The crown
            why: The basket costs \$60, so the crown is 20% above parity.
          - text: The franc
            why: The basket costs \$75, so the franc is 50% above parity.
        verify: 'v = ([90, 4000, 600, 60] / 50) ./ [3, 100, 10, 0.8]; min(diff(v)) > 0'
        steps:
          - title: Decide what parity would look like
            text: |
              At parity, the basket would cost \$50 everywhere. The number of units per dollar says nothing by itself.
          - title: Convert each price to dollars
            text: |
              For the crown, dinar, franc and peso,
              $$\begin{aligned} 600/10 &= 60 \\ 90/3 &= 30 \\ 60/0.8 &= 75 \\ 4000/100 &= 40 \end{aligned}$$
          - title: Rank from the cheapest country up
            text: |
              Where dollars buy the most goods, the local currency is furthest below parity. That gives the dinar, peso, crown and franc.
        takeaway: A currency is undervalued against parity when its country's goods look cheap in dollars.
      - id: parity-after-inflation
        title: A currency after years of inflation
        skill: 4
        variants:
          - {E: 20, f: 65, h: 10}
          - {E: 8, f: 80, h: 20}
          - {E: 50, f: 5, h: 25}
        let:
          N: E * (100 + f) / (100 + h)
        prompt: |
          The chart shows price indexes for Norland, which uses the crown, and for the United States. In year 0, a dollar buys @{E} crowns. If purchasing power parity holds throughout, how many crowns does a dollar buy in year 10?
        figures:
          - alt: Both price indexes are 100 in year 0. In year 10, Norland's is @{100 + f} and the US index is @{100 + h}.
            plot: |
              categories "Year 0" "Year 10"
              y 0..200 "Price index" step=50
              bars 100 @{100 + f} "Norland" values
              bars 100 @{100 + h} "United States" values
        choice:
          show: '@{fix(it, 1)}'
          right: {value: N}
          wrong:
            - value: E * (100 + h) / (100 + f)
              why: That strengthens the currency with the higher inflation, which is the one that must weaken.
            - value: E * (100 + f) / 100
              why: That allows for the crown's lost buying power, but not the dollar's.
            - value: E
              why: Parity holds the real exchange rate steady. The nominal rate must move to do that.
        verify: near(answer * (1 + h / 100) / (E * (1 + f / 100)), 1)
        steps:
          - title: Start with goods that cost the same in both places
            text: |
              Under parity, what costs \$1 in the United States in year 0 costs @{E} crowns in Norland.
          - title: Raise each price by its own inflation
            text: |
              Prices rise @{h}% in the United States and @{f}% in Norland. So those goods will cost \$@{fix(1 + h / 100, 2)}, or $@{E} \times @{1 + f / 100} = @{E * (1 + f / 100)}$ crowns.
          - title: Find the rate that makes them equal again
            text: |
              Divide crowns by dollars.
              $$\frac{@{E * (1 + f / 100)}}{@{fix(1 + h / 100, 2)}} = @{fix(N, 1)}$$
        takeaway: Under parity, the currency with higher inflation depreciates just enough to offset it.
      - id: real-change-with-inflation
        title: A weaker peso and rising prices
        skill: 3
        kind: chain
        variants:
          - {a: 20, b: 25, h: 43, f: 4}
          - {a: 10, b: 16, h: 40, f: 25}
          - {a: 30, b: 36, h: 53, f: 2}
        let:
          D: (100 + h) * a / b
          R: D / (100 + f)
        prompt: |
          Over some years, the price of a dollar rises from @{a} to @{b} pesos. Prices rise @{h}% in the peso's country, and @{f}% in the United States. By what percentage does the price of that country's goods change **relative to US goods**, in a common currency? Use exact ratios, and give a fall as negative.
        number:
          answer: 100 * (R - 1)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (a / b - 1)
              why: That is the change in the peso's nominal value, before either country's inflation.
            - value: 100 * ((100 + h) / (100 + f) - 1)
              why: That compares the two price levels as if the exchange rate had not moved.
            - value: 100 * (b / a * (100 + h) / (100 + f) - 1)
              why: That treats the peso as stronger, but it takes more pesos to buy a dollar.
        verify: near((1 + answer / 100) * b * (1 + f / 100), a * (1 + h / 100))
        steps:
          - title: Follow a local basket in its own currency
            text: |
              Take one that cost \$100, or @{100 * a} pesos, at the start. In pesos it now costs
              $$@{100 * a} \times @{1 + h / 100} = @{a * (100 + h)}$$
          - title: Convert it at the new rate
            text: |
              This is what an American now pays, in dollars.
              $$\frac{@{a * (100 + h)}}{@{b}} = @{D}$$
          - title: Compare it with a US basket
            text: |
              US goods that cost \$100 now cost \$@{100 + f}.
              $$\frac{@{D}}{@{100 + f}} = @{fix(R, 2)}$$
              That is a change of $@{fix(100 * (R - 1), 1)}\%$, so the peso has @{R > 1 ? "appreciated" : "depreciated"} in real terms.
        takeaway: A weaker currency makes a country's goods cheaper only if its fall outpaces the extra inflation there.
  - id: rates-and-regimes
    title: Floating and Fixed Currencies
    cards:
      - title: Money follows returns
        text: |
          A **floating** currency's value is set by supply and demand. Higher interest rates at home, relative to those abroad, attract foreign savers. They buy the currency, so it appreciates, and net exports fall.

          Savers also care about where the currency is heading. A deposit paying 10% in a currency that loses 10% of its value returns $1.1 \times 0.9 = 0.99$ for each dollar. Under **interest parity**, today's exchange rate adjusts until expected returns are equal in both currencies.
      - title: Holding a peg
        text: |
          To **fix** its currency above the market value, a central bank must buy the excess supply with its foreign reserves. To hold it below, it sells its own currency and gains reserves.

          A country can have only two of these three: a fixed rate, free capital flows and its own monetary policy. With the first two, its interest rate must match the foreign one, as long as the peg is trusted.
        figures:
          - alt: A peg lies above the crossing of supply and demand for a currency, so more is supplied than demanded.
            plot: |
              x 0..10 "Quantity of the currency" bare
              y 0..10 "Its value" bare
              axes nogrid height=150
              line 1,9 9,1 "D" at=8.5
              line 1,1 9,9 "S" at=1.5
              hline 7 "Peg"
              point 3,7
              point 7,7
      - title: Which policy works
        text: |
          Take a small economy with free capital flows and sticky prices. A fiscal expansion nudges its interest rate up and draws in capital. If the currency floats, it appreciates, and lost net exports offset the stimulus. If it is fixed, the central bank must create money to hold it down, so output rises strongly.

          A monetary expansion sends capital out. A floating currency depreciates, which boosts exports. With a peg, the bank must buy the new money back, so it only loses reserves.
    problems:
      - id: rates-and-currency
        title: Two central banks move
        skill: 5
        variants:
          - {h: 4, f: 3, key: updown}
          - {h: 3, f: 5, key: downup}
          - {h: 1.5, f: 0.5, key: updown}
        prompt: |
          Interest rates are 2% both in Norland and abroad. Unexpectedly, Norland's moves to @{h}% and the foreign rate to @{f}%. Risk, expected inflation and incomes are unchanged. What happens to Norland's floating currency and, in time, to its net exports?
        choice:
          pick: key
          options:
            - id: updown
              text: It appreciates, and they fall
              why: That looks only at Norland's rate. The foreign rate has risen by more.
            - id: downup
              text: It depreciates, and they rise
              why: That needs Norland's assets to pay less than foreign ones, but they now pay more.
            - id: upup
              text: It appreciates, and they rise
              why: A stronger currency makes exports costlier and imports cheaper.
            - id: downdown
              text: It depreciates, and they fall
              why: A weaker currency makes exports cheaper and imports costlier.
        verify: 'answer == ((100 + h) / (100 + f) > 1 ? "updown" : "downup")'
        steps:
          - title: Compare the two returns
            text: |
              Savers care about the difference, which goes from zero to $@{h} - @{f} = @{h - f}$ in percentage points.
          - title: Follow the money through the currency market
            text: |
              They @{h > f ? "buy" : "sell"} Norland's currency to move their funds @{h > f ? "in, so it appreciates" : "out, so it depreciates"}.
          - title: Reprice exports and imports
            text: |
              Norland's goods become @{h > f ? "costlier" : "cheaper"} compared with foreign ones, so its net exports @{h > f ? "fall" : "rise"}.
        takeaway: A currency responds to its interest rate relative to rates abroad.
      - id: defend-the-peg
        title: Reserves under a peg
        skill: 6
        kind: chain
        variants:
          - {p: 0.5}
          - {p: 0.6}
          - {p: 0.3}
        let:
          S: round(100 * p)
          D: 80 - S
        prompt: |
          The graph shows monthly private demand and supply for pesos. The central bank pegs the peso at \$@{fix(p, 2)}. By how many billions of **dollars** do its foreign reserves change each month? Give a fall as negative.
        figures:
          - alt: Demand and supply cross at 40 billion pesos and 0.40 dollars. Each extra 0.10 dollars adds 10 billion to the pesos supplied, and takes 10 billion from those demanded.
            plot: |
              x 0..80 "Billions of pesos" step=10
              y 0..0.8 "Dollars per peso" step=0.1
              axes height=190
              line 10,0.7 70,0.1 "D" at=67
              line 10,0.1 70,0.7 "S" at=67
        number:
          answer: round((D - S) * p, 6)
          slips:
            - value: D - S
              why: That is the gap in pesos. It must be converted to dollars at the peg.
            - value: (S - D) * p
              why: That reverses the flow. Buying pesos uses up dollars, and selling pesos brings them in.
            - value: (D - 40) * p
              why: That counts the change in pesos demanded, but the quantity supplied changes too.
        verify: near(answer / p, root(f(q) = 0.8 - q / 100 - p, 0, 80) - root(g(q) = q / 100 - p, 0, 80))
        steps:
          - title: Read both curves at the peg
            text: |
              Traders want to buy @{D} billion pesos, and to sell @{S} billion.
          - title: Let the central bank take the other side
            text: |
              To stop the peso from @{S > D ? "falling, it must buy the unwanted" : "rising, it must sell the missing"} @{abs(S - D)} billion pesos, in exchange for dollars.
          - title: Value that trade in dollars
            text: |
              Each peso changes hands at the pegged rate.
              $$@{D - S} \times @{fix(p, 2)} = @{round((D - S) * p, 6)}$$
        takeaway: A peg above the market value drains foreign reserves, and one below it builds them up.
      - id: policy-by-regime
        title: Two policies under two regimes
        skill: 6
        kind: chain
        prompt: |
          A small economy has sticky prices, and capital moves so freely that its interest rate always returns to the world's. Match each policy to its short-run result.
        match:
          - left: More public spending, floating rate
            right: Net exports fall, output unchanged
            why: Capital flows in and lifts the currency, until lost net exports cancel the stimulus.
          - left: More public spending, fixed rate
            right: Foreign reserves and output rise
            why: The central bank buys the incoming foreign money, so no appreciation offsets the stimulus.
          - left: More money, floating rate
            right: The currency falls, output rises
            why: Capital flows out, and the weaker currency raises net exports.
          - left: More money, fixed rate
            right: Foreign reserves fall, output unchanged
            why: The central bank must spend reserves to buy back the money that it created.
        steps:
          - title: Find which way each policy pushes capital
            text: |
              Public spending nudges the interest rate up, which draws capital in. More money nudges it down, which sends capital out.
          - title: Let a floating currency respond
            text: |
              The inflow raises it and crowds out net exports. The outflow lowers it and adds to them.
          - title: Let a central bank defend a peg instead
            text: |
              It meets the inflow by creating money and gaining reserves, so output grows. It meets the outflow by spending reserves, which undoes its own expansion.
        takeaway: With free capital flows, monetary policy works under a float, and fiscal policy under a peg.
      - id: return-on-foreign-deposit
        title: A high rate in another currency
        skill: 5
        kind: chain
        variants:
          - {a: 20, b: 21, r: 12}
          - {a: 10, b: 12.5, r: 15}
          - {a: 50, b: 48, r: 8}
        let:
          F: a * (100 + r)
        prompt: |
          An investor changes dollars into pesos at @{a} pesos per dollar, and earns @{r}% on them for a year. She then changes everything back at @{b} pesos per dollar. What is her percentage return in dollars? Use exact ratios, and give a loss as negative.
        number:
          answer: F / b - 100
          decimals: 1
          unit: '%'
          slips:
            - value: r
              why: That is her return in pesos, whose value in dollars has changed.
            - value: (100 + r) * b / a - 100
              why: That moves the peso the wrong way. The more pesos a dollar costs, the less each peso is worth.
        verify: near((1 + answer / 100) * b, a + a * r / 100)
        steps:
          - title: Follow a round sum into the deposit
            text: |
              Each \$100 buys @{100 * a} pesos, which grow with interest to
              $$@{100 * a} \times @{1 + r / 100} = @{F}$$
          - title: Bring it back at the new rate
            text: |
              Each dollar now costs @{b} pesos.
              $$\frac{@{F}}{@{b}} = @{fix(F / b, 2)}$$
          - title: Compare with what she put in
            text: |
              On \$100, that is a return of $@{fix(F / b - 100, 1)}\%$. The peso's @{b > a ? "fall works against" : "rise adds to"} the interest.
        takeaway: The return on a foreign asset combines its interest with the change in its currency.
      - id: rate-to-hold-a-doubted-peg
        title: The price of a doubted peg
        skill: 6
        kind: chain
        variants:
          - {r: 4.5, q: 25, d: 20}
          - {r: 3.5, q: 40, d: 25}
          - {r: 2, q: 50, d: 30}
        let:
          v: 1 - q * d / 10000
          R: (100 + r) / v - 100
        prompt: |
          A country pegs its peso to the dollar, and capital moves freely. Dollar deposits pay @{r}% a year. Investors now see a @{q}% chance that the peso will lose @{d}% of its dollar value within the year. Otherwise the peg holds. What peso interest rate gives the same **expected** dollar return as a dollar deposit? Use exact ratios.
        number:
          answer: R
          decimals: 1
          unit: '%'
          slips:
            - value: r
              why: Matching the dollar rate is enough only when the peg is fully trusted.
            - value: (100 + r) / (1 - d / 100) - 100
              why: That treats the devaluation as certain.
            - value: r + q * d / 100
              why: That covers the expected loss on the principal, but a devaluation shrinks the interest too.
        verify: near(q / 100 * (100 + answer) * (1 - d / 100) + (1 - q / 100) * (100 + answer), 100 + r)
        steps:
          - title: Find the share of its value that a peso is expected to keep
            text: |
              Weight the loss by its chance.
              $$1 - @{q / 100} \times @{d / 100} = @{v}$$
          - title: Make the two deposits pay the same
            text: |
              A peso deposit grows by $1 + i$, and all of it must be changed back.
              $$@{v}(1 + i) = @{1 + r / 100}$$
          - title: Solve for the peso rate
            text: |
              Dividing gives the growth needed.
              $$\frac{@{1 + r / 100}}{@{v}} = @{fix(1 + R / 100, 2)}$$
              So the central bank must offer @{fix(R, 1)}%, whatever that does to jobs at home.
        takeaway: Doubt about a peg forces interest rates up, which makes the peg more painful to keep.
