skills:
  - Tell which job money is doing in a given case
  - Add up M1 and M2 from their definitions
  - Read reserves, capital and leverage from a bank's balance sheet
  - Find the most that deposits can grow with the simple money multiplier
  - Work out how interest rates move a bond's price
  - Predict long-run inflation with the quantity equation
lessons:
  - id: what-money-is
    title: What Money Is
    cards:
      - title: Money does three jobs
        text: |
          As a **medium of exchange**, money is handed over in payment. It spares us barter, which needs a **double coincidence of wants**: each trader must have what the other wants.

          As a **unit of account**, it is the measure in which prices and debts are stated.

          As a **store of value**, it carries purchasing power into the future. Houses and shares do that too, but money is more **liquid**, or easier to spend. Rapid inflation makes it a poor store, and people may then give each job to a different asset.
      - title: Narrow and broad money
        text: |
          **M1** is money that can be spent at once: currency held by the public, checking deposits and, in the US since 2020, savings deposits. **M2** is all of M1 plus small time deposits and retail money market funds. Definitions vary, so each question states its own.

          Cash in a bank's vault is in neither, since the public does not hold it. Nor are shares and bonds. A credit card is a way to borrow, so its limit is not money either.
      - title: Follow both ends of a transfer
        text: |
          When money moves, ask whether it started inside a measure and whether it ended inside it.

          Lena moves \$300 from checking into a small time deposit. It leaves M1, so M1 falls by \$300. Both accounts are in M2, so M2 does not change. Had she withdrawn the \$300 as cash, neither measure would have changed, because currency and checking deposits are both in M1.
    problems:
      - id: jobs-of-money
        title: A baker's day with and without money
        skill: 1
        prompt: |
          A baker does four things in one day. Match each to what it illustrates.
        match:
          - left: Hands over \$40 for flour
            right: Medium of exchange
            why: Money changes hands in return for a good.
          - left: Marks each loaf at \$5
            right: Unit of account
            why: Dollars measure the loaf's value, though nothing is paid yet.
          - left: Keeps \$200 for next winter
            right: Store of value
            why: The money carries purchasing power to a later date.
          - left: Swaps a cake for a haircut
            right: Double coincidence of wants
            why: This barter works only because each has what the other wants.
        steps:
          - title: Find the cases in which a trade occurs
            text: |
              The flour is paid for with money, a medium of exchange. The haircut is bartered, which needs a barber who happens to want cake.
          - title: Find where money only measures
            text: |
              A price tag moves no dollars. It uses them as a unit, as a ruler uses inches.
          - title: Find where money waits
            text: |
              The \$200 links today's earnings to next winter's spending, so it stores value.
        takeaway: Ask whether money is being paid, used as a measure, or held for later.
      - id: pesos-in-inflation
        title: A currency in rapid inflation
        skill: 1
        prompt: |
          During rapid inflation, a country's shops list prices in US dollars. Customers pay in pesos at that day's exchange rate. Workers are handed their pay in pesos, and at once swap any that they will not spend that day for gold.

          Which of money's jobs does the peso still do well enough to be used for?
        choice:
          right: Medium of exchange only
          wrong:
            - text: Unit of account only
              why: Prices are stated in dollars, so the dollar has taken over that job.
            - text: Medium of exchange and unit of account
              why: Paying in pesos does not make them the measure. The peso amount is worked out from a dollar price.
            - text: Medium of exchange and store of value
              why: People get rid of pesos within the day. It is gold that carries their wealth forward.
        steps:
          - title: See what prices are measured in
            text: |
              The price lists are in dollars, so the dollar is the unit of account.
          - title: See what people hold for later
            text: |
              Pesos lose value by the day, so savings go into gold, which is the store of value.
          - title: See what changes hands
            text: |
              Wages and purchases are still settled in pesos, which leaves the peso as the medium of exchange.
        takeaway: Money's three jobs can be split among different assets when inflation is high.
      - id: total-m2
        title: Adding up broad money
        skill: 2
        variants:
          - {cur: 200, vault: 30, dep: 1100, time: 150, fund: 120, card: 400}
          - {cur: 90, vault: 15, dep: 640, time: 110, fund: 70, card: 250}
          - {cur: 320, vault: 45, dep: 1500, time: 260, fund: 180, card: 600}
        let:
          M1: cur + dep
          M2: M1 + time + fund
        prompt: |
          M1 is currency held by the public plus checking and savings deposits. M2 adds small time deposits and retail money market funds.

          | Item | Billions |
          |---|---|
          | All currency issued | \$@{cur + vault} |
          | Of which, in bank vaults | \$@{vault} |
          | Checking and savings | \$@{dep} |
          | Small time deposits | \$@{time} |
          | Retail money funds | \$@{fund} |
          | Unused credit card limits | \$@{card} |

          What is M2, in billions of dollars?
        number:
          answer: M2
          slips:
            - value: M2 + vault
              why: That includes the cash in bank vaults, which the public does not hold.
            - value: M2 + card
              why: That includes credit card limits. They are offers of loans, not assets that people own.
            - value: time + fund
              why: That is only the part that M2 adds. M2 contains all of M1 as well.
        verify: near(answer + vault + card, sum([cur + vault, dep, time, fund, card]))
        steps:
          - title: Find the currency that the public holds
            text: |
              Cash in vaults is part of banks' reserves and is not being spent by anyone.
              $$@{cur + vault} - @{vault} = @{cur}$$
          - title: Build the narrow measure
            text: |
              Add the deposits that can be spent at once. Card limits are only permission to borrow, so they stay out.
              $$\text{M1} = @{cur} + @{dep} = @{M1}$$
          - title: Widen it
            text: |
              M2 keeps all of M1 and adds the two less liquid items.
              $$@{M1} + @{time} + @{fund} = @{M2}$$
        takeaway: M2 contains M1, and neither counts vault cash or credit limits.
      - id: barter-prices
        title: How many prices a market needs
        skill: 1
        kind: chain
        variants:
          - {n: 10}
          - {n: 20}
          - {n: 16}
        let:
          pairs: n * (n - 1) / 2
        prompt: |
          A barter market trades @{n} goods, one of which is salt. It posts one exchange rate for every pair of goods. The traders then adopt salt as their unit of account, and post only the price of each other good in salt.

          How many **fewer** prices are posted?
        number:
          answer: pairs - (n - 1)
          slips:
            - value: n * (n - 1) - (n - 1)
              why: That counts each barter pair twice. Fish for rice and rice for fish are one exchange rate.
            - value: pairs
              why: That is the number of barter prices. Some prices are still needed afterward.
            - value: pairs - n
              why: That keeps a price for salt itself. Only the other @{n - 1} goods need one.
        verify: near(answer, sumOf("x", 1, n - 2))
        steps:
          - title: Count the pairs under barter
            text: |
              Each of the @{n} goods trades against @{n - 1} others. Halve the product, since it counts each pair from both ends.
              $$\frac{@{n} \times @{n - 1}}{2} = @{pairs}$$
          - title: Count the prices with a common measure
            text: |
              Every good but salt needs one price, making @{n - 1}. Any other rate follows by dividing two salt prices.
          - title: Find the saving
            text: |
              The rates that do not involve salt all disappear.
              $$@{pairs} - @{n - 1} = @{pairs - n + 1}$$
        takeaway: A unit of account replaces a price for every pair of goods with one price for each good.
      - id: three-transfers
        title: Three transfers and two measures
        skill: 2
        kind: chain
        variants:
          - {a: 900, b: 200, c: 400}
          - {a: 1500, b: 300, c: 700}
          - {a: 2000, b: 450, c: 800}
        prompt: |
          M1 is currency held by the public plus checking and savings deposits. M2 adds small time deposits and retail money market funds.

          Noor moves @{money(a, 0)} from a small time deposit into checking. She withdraws @{money(b, 0)} of it as cash, and moves another @{money(c, 0)} of it into a retail money market fund. What is the direct effect on each measure?
        choice:
          show: 'M1 up @{money(it[1], 0)}; M2 up @{money(it[2], 0)}'
          right:
            value: '[a - c, 0]'
            text: 'M1 up @{money(a - c, 0)}; M2 unchanged'
          wrong:
            - value: '[a - b - c, 0]'
              text: 'M1 up @{money(a - b - c, 0)}; M2 unchanged'
              why: That follows only her checking balance. The cash in her pocket is still in M1.
            - value: '[a - c, c - a]'
              text: 'M1 up @{money(a - c, 0)}; M2 down @{money(a - c, 0)}'
              why: That treats M2 as separate from M1. Money that moves into M1 is still inside M2.
            - value: '[a - c, a - c]'
              why: M2 does contain M1, but its other parts shrink by just as much as M1 grows.
        verify: change = [b, a - b - c, -a, c]; answer[1] == change[1] + change[2] and answer[2] == sum(change)
        steps:
          - title: Find the change in each holding
            text: |
              Cash rises by @{b} dollars and checking by $@{a} - @{b} - @{c} = @{a - b - c}$. The time deposit falls by @{a}, and the money fund rises by @{c}.
          - title: Add the holdings that are in M1
            text: |
              These are cash and checking.
              $$@{b} + @{a - b - c} = @{a - c}$$
          - title: Add the rest to get M2
            text: |
              $$@{a - c} - @{a} + @{c} = 0$$
              Every transfer began and ended inside M2, so its total cannot change.
        takeaway: A transfer changes a measure of money only when it crosses that measure's boundary.
  - id: banks-create-money
    title: How Banks Create Money
    cards:
      - title: A bank's balance sheet
        text: |
          A bank's **assets** are its loans, securities and **reserves**, which are its vault cash and its balance at the central bank. Its **liabilities** are its deposits and borrowing. The difference is the owners' **capital**, which absorbs any losses.

          The **leverage ratio** here is assets divided by capital. With assets of 100 and liabilities of 80, capital is 20 and leverage is 5. A loss of 1 is then 1% of assets but 5% of capital.

          A reserve requirement is a share of **deposits**. Reserves beyond it are **excess reserves**, which the bank is free to lend.
      - title: Loans become deposits
        text: |
          A loan is spent and lands in another bank, which keeps the required share $rr$ and lends the rest. If banks lend all that they can and nobody holds extra cash, this ends only when all reserves are required.
          $$\text{deposits} = \frac{1}{rr} \times \text{reserves}$$
          The factor $1/rr$ is the **simple money multiplier**. It is a ceiling in a simplified model. US banks have had no reserve requirement since 2020 and hold ample reserves, so capital and the demand for loans limit their lending.
      - title: New deposits are not all new money
        text: |
          With $rr = 25\%$, the multiplier is 4. If the central bank buys a \$100 bond from a bank, it pays with newly created reserves. Deposits, and the money supply, can grow by $4 \times 100 = 400$ dollars. Selling a bond does the reverse.

          If a customer deposits \$100 of cash instead, deposits can again grow by \$400. But that cash was already money, so the money supply grows by only \$300.
    problems:
      - id: expansion-sequence
        title: From a bond purchase to new deposits
        skill: 4
        prompt: |
          Banks must hold 10% of deposits as reserves, and none has any excess. Put these events in the order in which each makes the next possible.
        order:
          - text: The central bank buys a bond from Oak Bank
            why: No bank can lend until new reserves enter the system.
          - text: Oak Bank lends its excess reserves to a builder
            why: The payment for the bond is what gave Oak Bank reserves to spare.
          - text: The builder pays a supplier who uses Elm Bank
            why: Spending the loan moves the deposit and the reserves to Elm Bank.
          - text: Elm Bank lends 90% of its new deposit
            why: Elm Bank has excess reserves only once the supplier's deposit arrives.
        steps:
          - title: Find where spare reserves can come from
            text: |
              Every bank is fully lent, so the chain must start with the central bank, which pays for a bond by creating reserves.
          - title: Follow the reserves out of the bank that gets them
            text: |
              Oak Bank has more reserves and no more deposits, so it can lend them all. They leave when the builder spends the loan.
          - title: See what the receiving bank can do
            text: |
              Elm Bank must hold 10% against the supplier's deposit and can lend the other 90%, starting a smaller round.
        takeaway: One bank's loan becomes the next bank's deposit, and each round is smaller than the last.
      - id: excess-after-withdrawal
        title: Spare reserves after a withdrawal
        skill: 3
        kind: chain
        variants:
          - {R: 150, L: 730, D: 800, rr: 10, w: 50}
          - {R: 180, L: 480, D: 600, rr: 20, w: 40}
          - {R: 140, L: 960, D: 1000, rr: 5, w: 60}
        let:
          req: (D - w) * rr / 100
        prompt: |
          A bank must hold @{rr}% of its deposits as reserves. Its balance sheet, in millions of dollars, is:

          | Assets | Liabilities and capital |
          |---|---|
          | Reserves @{R} | Deposits @{D} |
          | Loans @{L} | Capital @{R + L - D} |

          Customers then withdraw \$@{w} million in cash. What are its excess reserves afterward, in millions of dollars?
        number:
          answer: R - w - req
          slips:
            - value: R - w - D * rr / 100
              why: That keeps the old requirement. With fewer deposits, the bank needs fewer reserves.
            - value: R - req
              why: That lowers deposits but not reserves. The cash paid out comes from reserves.
            - value: R - D * rr / 100
              why: That is the excess before the withdrawal.
        verify: near(answer, (R - D * rr / 100) - w * (1 - rr / 100))
        steps:
          - title: Record the withdrawal on both sides
            text: |
              The bank pays from reserves, leaving $@{R} - @{w} = @{R - w}$. It also owes depositors less: $@{D} - @{w} = @{D - w}$.
          - title: Work out the new requirement
            text: |
              It applies to the deposits that remain.
              $$@{rr / 100} \times @{D - w} = @{req}$$
          - title: See what is left over
            text: |
              $$@{R - w} - @{req} = @{R - w - req}$$
              The bank holds \$@{R - w - req} million more than it must.
        takeaway: A withdrawal cuts reserves dollar for dollar, but cuts required reserves by only a fraction.
      - id: cash-from-drawer
        title: Cash goes into the bank
        skill: 4
        kind: chain
        variants:
          - {cash: 2000, rr: 10}
          - {cash: 5000, rr: 20}
          - {cash: 800, rr: 5}
        let:
          m: 100 / rr
        prompt: |
          Ravi takes @{money(cash, 0)} in cash from a drawer and deposits it in his checking account. Banks keep @{rr}% of deposits as reserves and lend the rest, and every loan is redeposited in full.

          By how much does the **money supply** (currency held by the public plus deposits) rise in the end?
        number:
          answer: cash * m - cash
          unit: $
          slips:
            - value: cash * m
              why: That is the rise in deposits. Currency held by the public fell by @{money(cash, 0)} at the same time.
            - value: cash * (1 - rr / 100)
              why: That is only the first loan. It is redeposited and lent again, round after round.
        verify: near(answer, sumOf(loan(k) = cash * (1 - rr / 100)^k, 1, 800))
        steps:
          - title: Find what each dollar of reserves supports
            text: |
              Lending continues until the new reserves are just @{rr}% of the new deposits.
              $$\frac{1}{@{rr / 100}} = @{m}$$
          - title: Find the growth in deposits
            text: |
              Ravi's cash is now bank reserves. Counting his own deposit, deposits grow by
              $$@{m} \times @{money(cash, 0)} = @{money(cash * m, 0)}$$
          - title: Allow for the money that already existed
            text: |
              The cash counted as money in the drawer, and stops counting in the vault.
              $$@{money(cash * m, 0)} - @{money(cash, 0)} = @{money(cash * m - cash, 0)}$$
        takeaway: Depositing cash only changes the form of money, and it is the loans that create more.
      - id: leverage-after-losses
        title: Leverage after loans go bad
        skill: 3
        kind: chain
        variants:
          - {R: 100, L: 800, B: 140, D: 880, O: 70, p: 5}
          - {R: 60, L: 500, B: 60, D: 520, O: 40, p: 4}
          - {R: 90, L: 600, B: 78, D: 650, O: 70, p: 3}
        let:
          A: R + L + B
          K: A - D - O
          loss: L * p / 100
        prompt: |
          Apart from its capital, these are all the items on a bank's balance sheet.

          | Item | Millions |
          |---|---|
          | Customer deposits | \$@{D} |
          | Loans made | \$@{L} |
          | Reserves | \$@{R} |
          | Debt owed to other banks | \$@{O} |
          | Government bonds held | \$@{B} |

          Then @{p}% of its loans become worthless. What is its new leverage ratio (assets divided by capital)?
        number:
          answer: (A - loss) / (K - loss)
          decimals: 1
          slips:
            - value: A / K
              why: That is the leverage before the loss.
            - value: (A - loss) / K
              why: That leaves capital unchanged. The bank owes as much as before, so its owners bear the loss.
            - value: A / (K - loss)
              why: That takes the loss from capital but leaves the worthless loans among the assets.
        verify: assets = R + B + L * (1 - p / 100); near(assets * (1 - 1 / answer), D + O)
        steps:
          - title: Sort what the bank owns from what it owes
            text: |
              Its assets are loans, reserves and bonds: $@{L} + @{R} + @{B} = @{A}$. It owes $@{D} + @{O} = @{D + O}$, so capital is $@{A} - @{D + O} = @{K}$.
          - title: Write off the bad loans
            text: |
              The loss is $@{p / 100} \times @{L} = @{loss}$. Debts do not shrink, so assets fall to @{A - loss} and capital falls to @{K - loss}.
          - title: Divide the new totals
            text: |
              $$\frac{@{A - loss}}{@{K - loss}} = @{(A - loss) / (K - loss)}$$
              Leverage is up from about @{fix(A / K, 1)}, because the same loss is a small part of assets and a large part of capital.
        takeaway: Losses come out of capital first, so they leave a bank more leveraged than before.
      - id: size-the-purchase
        title: Sizing a bond purchase
        skill: 4
        kind: chain
        variants:
          - {R: 60, D: 500, rr: 10, goal: 750}
          - {R: 90, D: 400, rr: 20, goal: 650}
          - {R: 46, D: 800, rr: 5, goal: 1100}
        let:
          need: goal * rr / 100
        prompt: |
          A country's banks hold \$@{R} billion of reserves against \$@{D} billion of deposits. The reserve requirement is @{rr}%. From now on, banks will lend until they have no excess reserves, and the public's cash holdings will not change.

          How many billions of dollars of bonds must the central bank buy for deposits to end at \$@{commas(goal)} billion?
        number:
          answer: need - R
          slips:
            - value: (goal - D) * rr / 100
              why: That overlooks the \$@{R - D * rr / 100} billion of excess reserves that banks already hold and will now lend.
            - value: goal - R * 100 / rr
              why: That is the gap in deposits that remains. Each dollar of new reserves closes \$@{100 / rr} of it.
            - value: need
              why: That is the total of reserves needed, and banks already have \$@{R} billion of it.
        verify: spare = R + answer - D * rr / 100; near(D + sumOf(lent(k) = spare * (1 - rr / 100)^k, 0, 800), goal)
        steps:
          - title: Find the reserves that the target needs
            text: |
              When lending stops, reserves are exactly @{rr}% of deposits. In billions,
              $$@{rr / 100} \times @{goal} = @{need}$$
          - title: Compare with what banks already hold
            text: |
              Each dollar of bonds bought adds a dollar of reserves, so the purchase must fill the gap.
              $$@{need} - @{R} = @{need - R}$$
          - title: Check with the multiplier
            text: |
              Banks start with excess reserves of $@{R} - @{D * rr / 100} = @{R - D * rr / 100}$, and the purchase makes that @{need - D * rr / 100}. Multiplied by @{100 / rr}, it adds @{goal - D} to deposits, taking them from @{D} to @{goal}.
        takeaway: The multiplier acts on all excess reserves, both those that banks had and those newly created.
  - id: bonds-and-prices
    title: Bonds, Money and Prices
    cards:
      - title: A bond is worth its future payments
        text: |
          A bond promises fixed payments: a yearly **coupon**, and its **face value** at maturity. Its price is the sum that would grow into those payments at the market interest rate $r$. A payment due in $t$ years is worth
          $$\frac{\text{payment}}{(1 + r)^t}$$
          today. A bond with a \$10 coupon and a \$100 face value, both due in a year, sells for $110/1.10 = 100$ dollars when the rate is 10%. With several payments, discount each and add.
      - title: Rates up, prices down
        text: |
          An existing bond's payments cannot change. When market rates rise, it attracts a buyer only at a lower price. At 25%, that promise of \$110 is worth just $110/1.25 = 88$ dollars.

          The further off a payment is, the more times it is discounted, so long-term bonds swing the most. A holder's **return** for a year is the coupon plus the change in price, as a share of the price paid.
      - title: The quantity equation
        text: |
          **Velocity** $V$ is how often a dollar is spent on final output in a year. Money times velocity is nominal GDP, the price level times real output:
          $$MV = PY$$
          For modest yearly growth rates, with inflation $\pi$,
          $$g_M + g_V \approx \pi + g_Y$$
          In the long run, real output depends on resources and technology, not on money. So with steady velocity, 5% money growth and 3% output growth give about 2% inflation. For large changes, use $MV = PY$ itself.
    problems:
      - id: long-run-inflation
        title: Inflation from three growth rates
        skill: 6
        variants:
          - {gm: 9, gv: -1, gy: 3}
          - {gm: 7, gv: 1, gy: 2}
          - {gm: 10, gv: -2, gy: 4}
        prompt: |
          Over many years, a country's money supply grows @{gm}% a year and its real GDP grows @{gy}% a year. Velocity @{gv > 0 ? "rises" : "falls"} @{abs(gv)}% a year. What yearly inflation does the growth-rate form of the quantity equation predict?
        choice:
          show: '@{it}%'
          right: {value: gm + gv - gy}
          wrong:
            - value: gm - gy
              why: That holds velocity constant, but here it changes how fast spending grows.
            - value: gm - gv - gy
              why: That gives velocity the wrong sign. Faster turnover adds to spending, and slower turnover takes from it.
            - value: gm + gv + gy
              why: That adds real growth. More goods absorb spending, so real growth lowers inflation.
        verify: near((1 + answer / 100) * (1 + gy / 100), (1 + gm / 100) * (1 + gv / 100), 0.004)
        steps:
          - title: Write the quantity equation in growth rates
            text: |
              The growth of a product is about the sum of its parts' growth, so $MV = PY$ becomes
              $$g_M + g_V \approx \pi + g_Y$$
          - title: Find how fast spending grows
            text: |
              There are more dollars, and each is spent @{gv > 0 ? "more" : "less"} often.
              $$@{gm}\% @{signed(gv)}\% = @{gm + gv}\%$$
          - title: Take away the part that buys more goods
            text: |
              Spending growth that is not matched by output raises prices.
              $$@{gm + gv}\% - @{gy}\% = @{gm + gv - gy}\%$$
        takeaway: Inflation is the growth of spending that real output does not match.
      - id: two-year-bond
        title: Pricing a bond after rates move
        skill: 5
        variants:
          - {c: 40, r: 6}
          - {c: 70, r: 4}
          - {c: 30, r: 8}
        let:
          f: 1 + r / 100
          P: c / f + (1000 + c) / f^2
        prompt: |
          A bond with a face value of \$1,000 pays a \$@{c} coupon one year from now. A year after that, it pays another \$@{c} and its face value. The market interest rate has just moved from @{c / 10}% to @{r}% a year. What is the bond's price now?
        number:
          answer: P
          decimals: 0
          unit: $
          slips:
            - value: '1000'
              why: That was its price while the market rate equaled its @{c / 10}% coupon rate.
            - value: 1000 / f^2
              why: That values only the face value. The buyer receives both coupons as well.
            - value: (1000 + 2 * c) / f
              why: That discounts everything by one year, but the last payment is two years away.
        verify: near((answer * (1 + r / 100) - c) * (1 + r / 100), 1000 + c)
        steps:
          - title: List the payments and their dates
            text: |
              The buyer gets \$@{c} after one year and @{money(1000 + c, 0)} after two. These stay fixed whatever the market does.
          - title: Discount each at the new rate
            text: |
              A buyer could earn @{r}% elsewhere, so divide by @{f} for each year of waiting.
              $$\frac{@{c}}{@{f}} \approx @{fix(c / f, 2)}$$
              $$\frac{@{1000 + c}}{@{f}^2} \approx @{fix((1000 + c) / f^2, 2)}$$
          - title: Add the present values
            text: |
              $$@{fix(c / f, 2)} + @{fix((1000 + c) / f^2, 2)} \approx @{fix(P, 0)}$$
              The price of about @{money(P, 0)} is @{P > 1000 ? "above" : "below"} face value, since the coupon rate is now @{P > 1000 ? "better" : "worse"} than the market's.
        takeaway: A bond's price moves opposite to the market interest rate.
      - id: rank-rate-risk
        title: Which bond loses most
        skill: 5
        prompt: |
          Four default-free bonds are each worth \$1,000 while the market interest rate is 5% at every maturity. A zero-coupon bond makes one payment, at maturity. The coupon bond pays \$50 a year, and \$1,000 more at maturity.

          The rate jumps to 6%. Order the bonds by their fall in price, **smallest** first.
        order:
          - text: 1-year zero-coupon bond
            why: Its one payment is discounted only once, so it loses about 0.9%.
          - text: 3-year zero-coupon bond
            why: Three years of heavier discounting cost it about 2.8%.
          - text: 10-year coupon bond
            why: Most of its value arrives in year 10, but the earlier coupons hold its loss to about 7.4%.
          - text: 10-year zero-coupon bond
            why: All of its value waits the full ten years, so it loses about 9.0%.
        verify: z(t) = 1000 * (1.05 / 1.06)^t; cb = sumOf("50 / 1.06^x", 1, 10) + 1000 / 1.06^10; z(1) > z(3) and z(3) > cb and cb > z(10)
        steps:
          - title: See what one year of waiting now costs
            text: |
              Each year until a payment multiplies its old present value by $1.05/1.06 \approx 0.9906$. The longer the wait, the greater the loss.
          - title: Rank the single-payment bonds
            text: |
              Applying that factor 1, 3 and 10 times leaves prices of about \$991, \$972 and \$910.
          - title: Place the coupon bond by when its value arrives
            text: |
              Its last payment makes up $1050/1.05^{10} \approx 645$ of its 1,000 dollars. That part alone loses 9%, or \$58, more than the 3-year bond's \$28. The rest arrives sooner and loses less than 9%, so it falls less than the 10-year zero.
        takeaway: The later a bond's value arrives, the more its price responds to interest rates.
      - id: price-level-decade
        title: The price level after a decade of money growth
        skill: 6
        kind: chain
        variants:
          - {M0: 200, N0: 1000, M1: 480, g: 50}
          - {M0: 150, N0: 600, M1: 330, g: 25}
          - {M0: 400, N0: 1200, M1: 720, g: 20}
        let:
          V: N0 / M0
          Y1: N0 * (100 + g) / 100
          P: M1 * V * 100 / Y1
        prompt: |
          In the base year, when the GDP deflator is 100, the money supply is \$@{M0} billion and nominal GDP is \$@{commas(N0)} billion. Ten years later, the money supply is \$@{M1} billion, real GDP is @{g}% higher, and velocity is unchanged.

          What is the GDP deflator then?
        number:
          answer: P
          slips:
            - value: M1 / M0 * 100
              why: That sends all the new money into prices. Some of it buys the extra output.
            - value: M1 / M0 * 100 - g
              why: That subtracts growth rates, which works only for small changes. Divide the growth factors instead.
        verify: near(answer / 100 * N0 * (1 + g / 100) / M1, N0 / M0)
        steps:
          - title: Get velocity from the base year
            text: |
              It is the nominal GDP that each dollar supports.
              $$V = \frac{@{N0}}{@{M0}} = @{V}$$
          - title: Find nominal and real GDP ten years on
            text: |
              With the same velocity, nominal GDP is $@{M1} \times @{V} = @{M1 * V}$ billion. Real GDP equaled nominal GDP in the base year, so it is now $@{N0} \times @{1 + g / 100} = @{Y1}$ billion.
          - title: Compare spending with output
            text: |
              The deflator is nominal over real GDP, times 100.
              $$\frac{@{M1 * V}}{@{Y1}} \times 100 = @{P}$$
        takeaway: With steady velocity, the price level follows the amount of money per unit of real output.
      - id: money-growth-and-bond
        title: Faster money growth reaches the bond market
        skill: 6
        kind: chain
        variants:
          - {gm: 9, gy: 3, r: 2, t: 2}
          - {gm: 6, gy: 2, r: 1, t: 3}
          - {gm: 11, gy: 4, r: 3, t: 4}
        let:
          nom: r + gm - gy
          P: 1000 / (1 + nom / 100)^t
        prompt: |
          Everyone expects money to grow @{gm}% a year and real GDP @{gy}% a year, with constant velocity. Lenders require a real return of @{r}% a year.

          Use the growth-rate form of the quantity equation, and take the nominal rate as the real rate plus expected inflation. What is the price of a bond whose only payment is \$1,000 in @{t} years? Interest compounds yearly.
        number:
          answer: P
          decimals: 0
          unit: $
          slips:
            - value: 1000 / (1 + r / 100)^t
              why: That discounts at the real rate. The payment is in future dollars, so lenders also need to cover inflation.
            - value: 1000 / (1 + (r + gm) / 100)^t
              why: That takes inflation to equal money growth, but real growth absorbs @{gy} points of it.
            - value: 1000 / (1 + nom / 100)
              why: That discounts for one year, but the payment is @{t} years away.
        verify: near(iterate(grow(v) = v + v * (gm - gy) / 100 + v * r / 100, answer, t), 1000)
        steps:
          - title: Find the inflation that people expect
            text: |
              With constant velocity, prices rise by the excess of money growth over output growth.
              $$@{gm}\% - @{gy}\% = @{gm - gy}\%$$
          - title: Build the nominal interest rate
            text: |
              Lenders want their real return on top of inflation.
              $$@{r}\% + @{gm - gy}\% = @{nom}\%$$
          - title: Discount the payment
            text: |
              It is fixed in dollars, so the nominal rate applies, once for each year.
              $$\frac{1000}{@{1 + nom / 100}^@{t}} \approx @{fix(P, 0)}$$
              The bond sells for about @{money(P, 0)}.
        takeaway: In the long run, faster money growth raises inflation and nominal rates, which lowers bond prices.
