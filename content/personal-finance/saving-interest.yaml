skills:
  - Compare bank accounts by their fees and interest
  - Grow a balance by simple and compound interest
  - Turn a stated rate into an annual percentage yield
  - Find what savings will buy after inflation
  - Compare money now and later by present value
  - Find the regular deposit that reaches a goal
lessons:
  - id: accounts-and-interest
    title: Accounts, Fees and Interest
    cards:
      - title: Simple interest
        text: |
          **Interest** is what a bank or borrower pays to use your money. Rates are quoted per year. **Simple interest** is paid only on the amount you put in, called the **principal**.
          $$\text{principal} \times \text{rate} \times \text{years}$$
          For part of a year, use a fraction. Three months of 4% simple interest on \$1,000 earns
          $$\$1{,}000 \times 0.04 \times \frac{3}{12} = \$10$$
      - title: Compound interest
        text: |
          With **compound interest**, each payment of interest joins the balance and earns interest too. Growing by 10% multiplies a balance by 1.10, so three years turn \$1,000 into
          $$\$1{,}000 \times 1.10^3 = \$1{,}331$$
          The power means "multiply by 1.10 three times." Simple interest would give only \$1,300, and the gap widens every year.

          If interest is compounded more often, share the yearly rate among the periods and count the periods. At 10% compounded quarterly, three years is 12 periods of 2.5%.
        figures:
          - alt: Over 20 years at 10%, 1,000 dollars grows along a straight line to 3,000 with simple interest, and along a steepening curve to about 6,700 with compound interest.
            plot: |
              x 0..20 "Years" step=5
              y 0..8000 "Balance ($)" step=2000
              axes height=140
              fn 1000*1.1^x "Compound" at=15
              fn 1000 + 100*x "Simple" dashed at=17 below
      - title: Count the fees with the interest
        text: |
          An account's worth to you is a year of interest minus a year of fees. A balance of \$2,000 that earns 3% a year but pays a \$4 monthly fee gains only
          $$\$60 - 12 \times \$4 = \$12$$
          Interest grows with your balance while a flat fee does not, so fees hurt small balances most.

          Read the conditions too. Some fees are waived above a minimum balance. A **certificate of deposit** (CD) pays a fixed rate for a set term, and charges a penalty if you withdraw early.
    problems:
      - id: simple-for-months
        title: Simple interest for part of a year
        skill: 2
        variants:
          - {P: 2400, r: 5, m: 9}
          - {P: 3600, r: 4, m: 5}
          - {P: 1800, r: 6, m: 8}
        let:
          year: P * r / 100
          earned: year * m / 12
        prompt: |
          Gia deposits @{money(P, 0)} at @{r}% a year simple interest. What is her balance after @{m} months, interest included?
        number:
          answer: P + earned
          unit: $
          slips:
            - value: P + year * m
              why: That pays @{r}% every month. The rate is for a whole year.
            - value: P + year
              why: That pays a full year of interest, but the money is there for only @{m} months.
            - value: earned
              why: That is the interest alone. Her balance also holds the deposit.
        verify: near(answer, iterate(f(bal) = bal + P * r / 1200, P, m))
        steps:
          - title: Find a full year's interest
            text: |
              The quoted rate tells you what 12 months would earn.
              $$@{r / 100} \times @{money(P, 0)} = @{money(year, 0)}$$
          - title: Scale it to the time on deposit
            text: |
              Simple interest builds evenly, so @{m} months earn @{m} twelfths of that.
              $$@{money(year, 0)} \times \frac{@{m}}{12} = @{money(earned, 0)}$$
          - title: Add it to the principal
            text: |
              The deposit is still hers, and the interest sits on top of it.
              $$@{money(P, 0)} + @{money(earned, 0)} = @{money(P + earned, 0)}$$
        takeaway: A yearly rate needs the time in years, so divide months by 12.
      - id: checking-fees
        title: A year of checking fees
        skill: 1
        variants:
          - {fee: 12, low: 5, atm: 3, uses: 2, flat: 8}
          - {fee: 10, low: 3, atm: 2, uses: 2, flat: 9}
          - {fee: 15, low: 4, atm: 2, uses: 3, flat: 7}
        let:
          A: fee * low + 12 * atm * uses
          B: 12 * flat
        prompt: |
          Two checking accounts pay no interest.

          - **Oak** charges \$@{fee} in any month when the balance dips below \$500, and \$@{atm} for each use of another bank's ATM.
          - **Pine** charges \$@{flat} every month and nothing else.

          Raj dips below \$500 in @{low} months of the year, and uses another bank's ATM @{uses} times a month. Which account costs him less over a year, and by how much?
        choice:
          show: '@{it > 0 ? "Pine" : "Oak"}, by @{money(abs(it), 0)}'
          right: {value: A - B}
          wrong:
            - value: fee * low - B
              why: That leaves out Oak's ATM charges, which come to @{money(12 * atm * uses, 0)} a year.
            - value: 12 * fee + 12 * atm * uses - B
              why: That charges Oak's low-balance fee all year. It applies in only @{low} months.
            - value: fee * low + atm * uses - B
              why: That counts @{uses} ATM visits for the year, but he makes that many every month.
        verify: 'near(answer, sumOf(f(k) = (k <= low ? fee : 0) + atm * uses - flat, 1, 12))'
        steps:
          - title: Count how often he triggers each Oak fee
            text: |
              The low-balance fee hits @{low} times. The ATM fee hits $12 \times @{uses} = @{12 * uses}$ times.
          - title: Price a year at Oak
            text: |
              A small fee that is paid often can matter as much as a large one.
              $$@{low} \times \$@{fee} + @{12 * uses} \times \$@{atm} = \$@{A}$$
          - title: Set it beside a year at Pine
            text: |
              Pine costs $12 \times \$@{flat} = \$@{B}$ whatever he does, so @{A > B ? "Pine" : "Oak"} is cheaper for him.
              $$\$@{max(A, B)} - \$@{min(A, B)} = \$@{abs(A - B)}$$
        takeaway: The cheapest account depends on your habits, so count how often you would pay each fee.
      - id: compound-quarterly
        title: A balance compounded quarterly
        skill: 2
        variants:
          - {P: 5000, r: 4, n: 3}
          - {P: 3000, r: 6, n: 5}
          - {P: 8000, r: 5, n: 2}
        let:
          g: 1 + r / 400
          G: g^(4 * n)
        prompt: |
          You put @{money(P, 0)} in an account that pays @{r}% a year, compounded quarterly, and leave it alone. What is the balance after @{n} years, to the nearest dollar?
        number:
          answer: P * G
          decimals: 0
          unit: $
          slips:
            - value: P * (1 + r * n / 100)
              why: That is simple interest. Here each quarter's interest goes on to earn interest too.
            - value: P * (1 + r / 100)^n
              why: That compounds once a year, but interest is added four times a year.
            - value: P * (1 + r / 100)^(4 * n)
              why: That pays the full @{r}% every quarter. Each quarter earns a fourth of it.
            - value: P * g^n
              why: That uses the quarterly rate for only @{n} quarters. There are @{4 * n} in @{n} years.
        verify: near(answer, iterate(f(bal) = bal + bal * r / 100 / 4, P, 4 * n))
        steps:
          - title: Find the rate for one period
            text: |
              The yearly rate is shared among four quarters, so each pays $@{r}\% \div 4 = @{r / 4}\%$. That multiplies the balance by @{g}.
          - title: Repeat the growth for every period
            text: |
              There are $4 \times @{n} = @{4 * n}$ quarters, and each one grows the balance that the one before left.
              $$@{g}^@{4 * n} \approx @{fix(G, 5)}$$
          - title: Apply the growth to the deposit
            text: |
              Every dollar deposited grows by that same factor.
              $$@{money(P, 0)} \times @{fix(G, 5)} \approx @{money(P * G, 0)}$$
        takeaway: Make the rate and the count of periods refer to the same length of time.
      - id: cd-cashed-early
        title: Cashing a CD early
        skill: 1
        kind: chain
        variants:
          - {P: 6000, c: 5, s: 4, m: 7}
          - {P: 9000, c: 4, s: 2, m: 10}
          - {P: 12000, c: 4.5, s: 3, m: 5}
        let:
          cd: P * c / 1200
          A: cd * (m - 3)
          B: P * s / 1200 * m
        prompt: |
          Yara will need her @{money(P, 0)} back in @{m} months. A savings account pays @{s}% a year. A 12-month CD pays @{c}% a year, but withdrawing early costs 3 months of its interest. Using simple interest for both, which leaves her with more, and by how much?
        choice:
          show: '@{it > 0 ? "The CD" : "Savings"}, by @{money(abs(it), 0)}'
          right: {value: A - B}
          wrong:
            - value: cd * m - B
              why: That ignores the penalty. She leaves before the 12 months are up, so she gives back @{money(3 * cd, 0)}.
            - value: cd * 9 - B
              why: That takes the penalty from a full year of CD interest, but the CD earns for only @{m} months.
            - value: -3 * cd
              why: That is the penalty alone. The CD's higher rate earns @{money(cd * m - B, 0)} extra to set against it.
        verify: near(answer, iterate(f(gap) = gap + P * (c - s) / 1200, -P * c / 400, m))
        steps:
          - title: Find one month of interest from each
            text: |
              The stay and the penalty are both in months, so take a twelfth of each yearly amount.
              $$\frac{@{c / 100} \times @{money(P, 0)}}{12} = @{money(cd, 0)}$$
              $$\frac{@{s / 100} \times @{money(P, 0)}}{12} = @{money(B / m, 0)}$$
          - title: Count the months of interest that she keeps
            text: |
              The CD earns for @{m} months and takes 3 back, which leaves @{m - 3}. Savings lets her keep all @{m}.
              $$\begin{aligned} @{m - 3} \times @{money(cd, 0)} &= @{money(A, 0)} \\ @{m} \times @{money(B / m, 0)} &= @{money(B, 0)} \end{aligned}$$
          - title: Compare what is kept
            text: |
              She gets her deposit back either way, so only the interest differs.
              $$@{money(max(A, B), 0)} - @{money(min(A, B), 0)} = @{money(abs(A - B), 0)}$$
              @{A > B ? "The CD wins, because its higher rate has had time to cover the penalty" : "Savings wins, because she leaves before the higher rate can cover the penalty"}.
        takeaway: If you may need the money early, compare accounts after the penalty, not by their rates.
      - id: break-even-balance
        title: When a monthly fee pays for itself
        skill: 1
        kind: chain
        variants:
          - {hi: 4, lo: 1.5, fee: 10}
          - {hi: 5, lo: 3, fee: 15}
          - {hi: 4, lo: 1, fee: 8}
        let:
          edge: (hi - lo) / 100
          B: 12 * fee / edge
        prompt: |
          A premium account pays @{hi}% a year and charges \$@{fee} a month. A free account pays @{lo}% a year. Treat the balance as steady all year, with no compounding. At what balance do the two accounts leave you equally well off?
        number:
          answer: B
          unit: $
          slips:
            - value: 1200 * fee / hi
              why: At that balance the premium interest only covers the fee, while the free account would be earning @{lo}%.
            - value: fee / edge
              why: That sets one month's fee against a whole year's extra interest.
        verify: near(sumOf(f(k) = answer * hi / 1200 - fee, 1, 12), answer * lo / 100)
        steps:
          - title: Put the fee on the same time scale as the rates
            text: |
              The rates are yearly, and a year of fees is $12 \times \$@{fee} = \$@{12 * fee}$.
          - title: Find what the fee buys
            text: |
              You could have @{lo}% for nothing, so the fee buys only the difference.
              $$@{hi}\% - @{lo}\% = @{hi - lo}\%$$
          - title: Find the balance whose extra interest equals the fee
            text: |
              The accounts tie when \$@{12 * fee} is @{hi - lo}% of the balance.
              $$\frac{\$@{12 * fee}}{@{edge}} = @{money(B, 0)}$$
          - title: Check both accounts at that balance
            text: |
              Premium gains $@{money(B * hi / 100, 0)} - \$@{12 * fee} = @{money(B * lo / 100, 0)}$, which is just what the free account pays. With a larger balance, premium pulls ahead.
        takeaway: A fee must be covered by the extra interest over your best free choice, not by all the interest.
  - id: yield-and-inflation
    title: True Yield and Inflation
    cards:
      - title: APY counts the compounding
        text: |
          A **stated rate** leaves out compounding. The **annual percentage yield** (APY) includes it: it is the percent by which a balance actually grows in a year.

          To find it, follow one dollar. At 8% compounded twice a year, each half-year pays 4%.
          $$1.04^2 = 1.0816$$
          The dollar gains 8.16 cents, so the APY is 8.16%. More frequent compounding lifts the APY a little further. Compare accounts by APY, and never compound an APY within the year, since that has already been done.
      - title: Inflation shrinks what a dollar buys
        text: |
          **Inflation** is a general rise in prices, and it compounds just as interest does. After two years at 5%, prices are $1.05^2 = 1.1025$ times what they were.

          To find the **purchasing power** of future money, divide it by that factor. In two years, \$1,000 will buy what this amount buys today:
          $$\frac{\$1{,}000}{1.1025} \approx \$907$$
          We say that it is worth \$907 **in today's dollars**. To find a future price instead, multiply by the factor.
      - title: A race between interest and prices
        text: |
          Savings gain purchasing power only when they grow faster than prices. Grow the balance by its yield, then divide by the growth in prices.

          With a 2% APY and 5% inflation, \$1,000 becomes \$1,020 in a year, but in today's dollars that is
          $$\frac{\$1{,}020}{1.05} \approx \$971$$
          Tax slows the saver further. If 30% of the interest goes in tax, you keep 70% of it, so the 2% yield is really $0.70 \times 2\% = 1.4\%$.
    problems:
      - id: apy-from-monthly
        title: The yield of a monthly account
        skill: 3
        variants:
          - {r: 6}
          - {r: 4.8}
          - {r: 3.6}
        let:
          g: 1 + r / 1200
          G: g^12
        prompt: |
          A savings account has a stated rate of @{r}% a year, compounded monthly. What is its annual percentage yield (APY)?
        number:
          answer: 100 * (G - 1)
          decimals: 2
          unit: '%'
          slips:
            - value: r
              why: That is the stated rate, which leaves out the interest earned on earlier months' interest.
            - value: 100 * G
              why: That is the ending balance as a percent of the deposit. The yield is only the gain.
            - value: r / 12
              why: That is one month's rate. The APY covers twelve months of growth.
        verify: near(iterate(f(bal) = bal + bal * r / 1200, 100, 12), 100 + answer)
        steps:
          - title: Find what one month pays
            text: |
              Monthly compounding pays a twelfth of the stated rate at a time.
              $$\frac{@{r}\%}{12} = @{r / 12}\% = @{fix(r / 1200, 3)}$$
          - title: Follow one dollar through the year
            text: |
              Each month multiplies the balance by @{fix(g, 3)}, earlier interest included.
              $$@{fix(g, 3)}^{12} \approx @{fix(G, 4)}$$
          - title: Keep only the gain
            text: |
              The 1 is the dollar that you started with.
              $$@{fix(G, 4)} - 1 = @{fix(100 * (G - 1), 2)}\%$$
              That is a little above the stated @{r}%, as compounding should make it.
        takeaway: The APY is what one dollar gains in a year once interest on interest is counted.
      - id: cash-in-a-drawer
        title: Cash left in a safe
        skill: 4
        variants:
          - {P: 5000, f: 3, n: 10}
          - {P: 2000, f: 4, n: 8}
          - {P: 8000, f: 2.5, n: 12}
        let:
          g: 1 + f / 100
          G: g^n
        prompt: |
          Walt keeps @{money(P, 0)} in cash in a safe for @{n} years, while prices rise @{f}% a year. What is its purchasing power at the end, in today's dollars? Round to the nearest dollar.
        number:
          answer: P / G
          decimals: 0
          unit: $
          slips:
            - value: P * G
              why: That is what today's @{money(P, 0)} of goods will cost then. His cash buys less, so divide.
            - value: P * (1 - f * n / 100)
              why: That takes @{f}% of the original amount off each year. Prices compound, and the cash must be divided by their growth.
            - value: P * (1 - f / 100)^n
              why: That cuts the cash by @{f}% a year. A rise in prices divides its value by @{g}, which is a slightly smaller cut.
        verify: near(iterate(up(price) = price + price * f / 100, answer, n), P)
        steps:
          - title: Find how much prices grow
            text: |
              Each year's rise builds on the prices of the year before.
              $$@{g}^@{n} \approx @{fix(G, 5)}$$
          - title: Ask what that means for the cash
            text: |
              The safe still holds @{money(P, 0)}, but it now takes about @{money(G)} to buy what \$1 buys today.
          - title: Convert to today's dollars
            text: |
              Dividing counts how many of today's dollars' worth the cash can still buy.
              $$\frac{@{money(P, 0)}}{@{fix(G, 5)}} \approx @{money(P / G, 0)}$$
        takeaway: Divide future dollars by the growth in prices to see what they are worth today.
      - id: rank-by-yield
        title: Four savings offers
        skill: 3
        kind: chain
        variants:
          - {mo: 6, qu: 6.08, apy: 6.12, yr: 6.19}
          - {mo: 4.8, qu: 4.88, apy: 4.86, yr: 4.94}
        let:
          M: (1 + mo / 1200)^12
          Q: (1 + qu / 400)^4
        prompt: |
          Four banks advertise these yearly rates, with no fees. Order them by how much a deposit would earn in one year, **least first**.
        order:
          - text: '@{apy}% APY, paid monthly'
            why: An APY already includes compounding, so this account grows by just @{apy}%.
          - text: '@{fix(mo, 2)}%, compounded monthly'
            why: The lowest advertised number compounds to an APY of @{fix(100 * (M - 1), 2)}%, which passes @{apy}%.
          - text: '@{yr}%, compounded yearly'
            why: With one payment a year, its APY is the stated @{yr}%, just above @{fix(100 * (M - 1), 2)}%.
          - text: '@{qu}%, compounded quarterly'
            why: Compounding lifts it to @{fix(100 * (Q - 1), 2)}%, the highest yield of the four.
        verify: gain(r, n) = iterate(f(bal) = bal + bal * r / 100 / n, 100, n) - 100; apy < gain(mo, 12) and gain(mo, 12) < yr and yr < gain(qu, 4)
        steps:
          - title: Spot the offers that are already yields
            text: |
              The @{apy}% offer is labeled APY, so paying it monthly adds nothing more. The @{yr}% offer compounds only once, so its APY is @{yr}%.
          - title: Convert the other two to APY
            text: |
              The monthly account pays @{mo / 12}% twelve times, and the quarterly one pays @{qu / 4}% four times.
              $$\begin{aligned} @{1 + mo / 1200}^{12} &\approx @{fix(M, 4)} \\ @{1 + qu / 400}^{4} &\approx @{fix(Q, 4)} \end{aligned}$$
              Their yields are @{fix(100 * (M - 1), 2)}% and @{fix(100 * (Q - 1), 2)}%.
          - title: Rank the four yields
            text: |
              All four now measure a year's growth. From least to most, they are @{apy}%, @{fix(100 * (M - 1), 2)}%, @{yr}% and @{fix(100 * (Q - 1), 2)}%.
        takeaway: Rates that compound differently can be ranked only after each is turned into an APY.
      - id: real-change
        title: Interest against rising prices
        skill: 4
        kind: chain
        variants:
          - {P: 10000, y: 2, f: 4, n: 5}
          - {P: 6000, y: 5, f: 3, n: 6}
          - {P: 8000, y: 1, f: 3, n: 4}
        let:
          bal: P * (1 + y / 100)^n
          G: (1 + f / 100)^n
          real: bal / G
        prompt: |
          Amara leaves @{money(P, 0)} for @{n} years in an account with an APY of @{y}%. Inflation runs at @{f}% a year. Ignoring tax, how does the purchasing power of her savings change, in today's dollars?
        choice:
          show: 'It @{it > 0 ? "rises" : "falls"} by about @{money(abs(it), 0)}'
          right: {value: real - P}
          wrong:
            - value: bal - P
              why: That is the interest on her statement. It ignores that each dollar now buys less.
            - value: P / G - P
              why: That is the loss on cash that earns nothing. Her interest pushes the other way.
            - value: (bal - P) / G
              why: That adjusts only the interest for inflation. The original @{money(P, 0)} loses purchasing power too.
        verify: near(P + answer, iterate(next(v) = v * (100 + y) / (100 + f), P, n))
        steps:
          - title: Grow the balance at its yield
            text: |
              This is the number that her statement will show.
              $$@{money(P, 0)} \times @{1 + y / 100}^@{n} \approx @{money(bal)}$$
          - title: Divide by the growth in prices
            text: |
              Prices grow by a factor of $@{1 + f / 100}^@{n} \approx @{fix(G, 5)}$, which affects the whole balance.
              $$\frac{@{money(bal)}}{@{fix(G, 5)}} \approx @{money(real, 0)}$$
          - title: Compare with what she put in
            text: |
              Both amounts are now in today's dollars.
              $$@{money(real, 0)} - @{money(P, 0)} = @{money(real - P, 0)}$$
              Her yield is @{y > f ? "above" : "below"} inflation, so her savings buy @{y > f ? "more" : "less"} than before.
        takeaway: A growing balance buys more only when its yield beats inflation.
      - id: yield-to-keep-up
        title: The yield that keeps pace after tax
        skill: 4
        kind: chain
        variants:
          - {f: 3, t: 25}
          - {f: 3.6, t: 20}
          - {f: 2.2, t: 12}
        let:
          keep: (100 - t) / 100
          y: round(f / keep, 8)
        prompt: |
          Prices are rising @{f}% a year, and @{t}% of the interest that Leo earns goes to income tax, paid out of the account. What APY must his savings earn for their purchasing power to be unchanged after a year?
        number:
          answer: y
          unit: '%'
          slips:
            - value: f
              why: That matches inflation before tax. After tax he would keep only @{fix(f * keep, 2)}% or so, and fall behind.
            - value: f * (1 + t / 100)
              why: That adds @{t}% of the inflation rate, but the tax is @{t}% of the larger yield that he earns.
            - value: f * keep
              why: That takes tax off the inflation rate. Tax means that he needs more than @{f}%, not less.
        verify: interest = 1000 * answer / 100; near((1000 + interest - interest * t / 100) / (1 + f / 100), 1000)
        steps:
          - title: Decide how fast the balance must grow
            text: |
              What costs \$100 today will cost @{money(100 + f)} in a year. So each \$100 must gain @{money(f)} **after** tax.
          - title: Work back to the interest before tax
            text: |
              He keeps @{100 - t}% of his interest, so @{money(f)} is that share of what the bank must pay.
              $$\frac{@{money(f)}}{@{fix(keep, 2)}} = @{money(y)}$$
              On \$100, that is an APY of @{y}%.
          - title: Check by taking the tax out
            text: |
              The tax is $@{fix(t / 100, 2)} \times @{money(y)} = @{money(y - f)}$, which leaves the @{money(f)} that he needs.
        takeaway: It is the yield after tax that has to keep up with inflation.
  - id: now-and-later
    title: Money Now, Money Later
    cards:
      - title: Present value runs interest backward
        text: |
          A dollar today is worth more than a dollar later, because today's dollar can earn interest. The **present value** of a future payment is the amount that would grow into it.

          If you can earn 10% a year, \$1,210 due in two years has a present value of
          $$\frac{\$1{,}210}{1.10^2} = \$1{,}000$$
          Dividing like this is called **discounting**. To compare offers, discount each payment for its own wait, then add. Money paid today needs no discounting.
      - title: Follow deposits of one dollar
        text: |
          Regular deposits do not all earn the same interest, because the early ones stay longer. Deposit \$1 at the end of each of three years at 10%. The first grows for two years, the second for one, and the last not at all.
          $$1.21 + 1.10 + 1 = 3.31$$
          So each \$1 of yearly deposit becomes \$3.31. Divide a goal by this **savings factor** to get the deposit. To reach \$6,620, each deposit must be
          $$\frac{\$6{,}620}{3.31} = \$2{,}000$$
      - title: Aim at the gap on the goal date
        text: |
          Before dividing by a savings factor, move everything to the day when you need the money. A price grows with inflation until then, and money already saved grows with interest.

          Say that you need \$4,641 in three years and have \$1,000 earning 10%. That grows to \$1,331 by itself, so the yearly deposits supply only the rest.
          $$\frac{\$4{,}641 - \$1{,}331}{3.31} = \$1{,}000$$
    problems:
      - id: deposit-today
        title: One deposit for a future bill
        skill: 5
        variants:
          - {F: 6000, r: 4, n: 5}
          - {F: 9000, r: 5, n: 4}
          - {F: 4000, r: 3, n: 6}
        let:
          g: 1 + r / 100
          G: g^n
        prompt: |
          Nadia will need @{money(F, 0)} for a new roof in @{n} years. Her account has an APY of @{r}%. What single deposit today will grow to that amount? Round to the nearest dollar.
        number:
          answer: F / G
          decimals: 0
          unit: $
          slips:
            - value: F * G
              why: That grows @{money(F, 0)} forward. It is the ending amount, so work backward by dividing.
            - value: F / (1 + r * n / 100)
              why: That allows only simple interest. With compounding, a smaller deposit is enough.
            - value: F * (1 - r / 100)^n
              why: Taking @{r}% off does not undo adding @{r}%. Each year is undone by dividing by @{g}.
        verify: near(iterate(f(bal) = bal + bal * r / 100, answer, n), F)
        steps:
          - title: Decide which end of the timeline is known
            text: |
              The @{money(F, 0)} is the balance at the end. The deposit is its present value, which must be smaller because interest supplies part of it.
          - title: Find how much a deposit grows
            text: |
              Whatever she puts in is multiplied by @{g} in each of the @{n} years.
              $$@{g}^@{n} \approx @{fix(G, 5)}$$
          - title: Undo that growth
            text: |
              The deposit times this factor must be @{money(F, 0)}, so divide by it.
              $$\frac{@{money(F, 0)}}{@{fix(G, 5)}} \approx @{money(F / G, 0)}$$
        takeaway: Multiply by the growth factor to move money forward in time, and divide to move it back.
      - id: rank-payouts
        title: Four ways to collect a prize
        skill: 5
        variants:
          - {r: 6, now: 5000, p2: 5750, p5: 6500, p10: 8000}
          - {r: 5, now: 2000, p2: 2300, p5: 2450, p10: 3000}
        let:
          g: 1 + r / 100
          v2: p2 / g^2
          v5: p5 / g^5
          v10: p10 / g^10
        prompt: |
          A prize can be collected in one of four ways, each certain to be paid. You can earn @{r}% a year, compounded yearly. Order the choices by present value, **highest first**.
        order:
          - text: '@{money(p2, 0)} in 2 years'
            why: It is worth about @{money(v2, 0)} today, so this short wait is more than paid for.
          - text: '@{money(now, 0)} today'
            why: Cash today counts in full, which puts it just below the two-year offer.
          - text: '@{money(p5, 0)} in 5 years'
            why: It is worth about @{money(v5, 0)} today, so taking the cash and investing it would do better.
          - text: '@{money(p10, 0)} in 10 years'
            why: The largest check has the longest wait, and is worth only about @{money(v10, 0)} today.
        verify: grow(v, n) = iterate(f(bal) = bal + bal * r / 100, v, n); grow(p2, 8) > grow(now, 10) and grow(now, 10) > grow(p5, 5) and grow(p5, 5) > p10
        steps:
          - title: Pick one date for all four offers
            text: |
              Dollars that arrive in different years cannot be compared directly. Use today, when the @{money(now, 0)} in cash is worth exactly its face amount.
          - title: Discount each later payment for its own wait
            text: |
              Every year of waiting divides a payment by @{g}.
              $$\begin{aligned} @{money(p2, 0)} \div @{g}^{2} &\approx @{money(v2, 0)} \\ @{money(p5, 0)} \div @{g}^{5} &\approx @{money(v5, 0)} \\ @{money(p10, 0)} \div @{g}^{10} &\approx @{money(v10, 0)} \end{aligned}$$
          - title: Place the cash among them
            text: |
              Its @{money(now, 0)} falls between @{money(v2, 0)} and @{money(v5, 0)}. Only the two-year offer rewards waiting by more than @{r}% a year.
        takeaway: A later payment is better only if it beats what the earlier one would grow into.
      - id: four-yearly-deposits
        title: Equal deposits toward a goal
        skill: 6
        variants:
          - {F: 10000, r: 5}
          - {F: 8000, r: 4}
          - {F: 15000, r: 6}
        let:
          g: 1 + r / 100
          S: g^3 + g^2 + g + 1
        prompt: |
          Eli wants @{money(F, 0)} four years from now. He will make an equal deposit at the **end** of each of the four years, into an empty account with an APY of @{r}%. How large must each deposit be, to the nearest dollar?
        number:
          answer: F / S
          decimals: 0
          unit: $
          slips:
            - value: F / 4
              why: That ignores interest, which supplies part of the goal.
            - value: F / g^4 / 4
              why: That lets every deposit grow for four years. The first grows for three, and the last not at all.
            - value: F / (S * g)
              why: That makes each deposit at the start of its year, which gives it one year of interest too many.
        verify: near(iterate(f(bal) = bal + bal * r / 100 + answer, 0, 4), F)
        steps:
          - title: Count how long each deposit earns
            text: |
              The first arrives at the end of year 1, so it has 3 years to grow. The others have 2, 1 and 0.
          - title: Find what deposits of one dollar would become
            text: |
              Grow each for its own time: $@{g}^3 \approx @{fix(g^3, 4)}$ and $@{g}^2 = @{fix(g^2, 4)}$. Then add all four.
              $$\begin{aligned} &@{fix(g^3, 4)} + @{fix(g^2, 4)} + @{g} + 1 \\ &= @{fix(S, 4)} \end{aligned}$$
          - title: Scale up to the goal
            text: |
              The account ends at @{fix(S, 4)} times the yearly deposit, whatever its size.
              $$\frac{@{money(F, 0)}}{@{fix(S, 4)}} \approx @{money(F / S, 0)}$$
        takeaway: Find what deposits of one dollar would grow to, then divide the goal by that factor.
      - id: cash-or-installments
        title: Paying now or in three parts
        skill: 5
        kind: chain
        variants:
          - {cash: 2900, part: 1000, r: 6}
          - {cash: 4200, part: 1500, r: 4}
          - {cash: 5850, part: 2000, r: 5}
        let:
          g: 1 + r / 100
          pv: part + part / g + part / g^2
        prompt: |
          A furnace costs @{money(cash, 0)} in cash today. A payment plan instead charges @{money(part, 0)} today, @{money(part, 0)} in one year and @{money(part, 0)} in two years. Your savings earn an APY of @{r}%. Which costs less in present value, and by about how much?
        choice:
          show: '@{it > 0 ? "Cash" : "The plan"}, by @{money(abs(it), 0)}'
          right: {value: pv - cash}
          wrong:
            - value: 3 * part - cash
              why: That adds the payments at face value. The money for the later two earns interest until they are due.
            - value: pv / g - cash
              why: That discounts the payments by one, two and three years, but the first is due today.
            - value: 3 * part / g^2 - cash
              why: That discounts all three payments by two years. Only the last one waits that long.
        verify: near(iterate(f(bal) = (bal - part) * (1 + r / 100), cash + answer, 2), part)
        steps:
          - title: Find what to set aside for each later payment
            text: |
              Money kept for a later payment earns @{r}% until it is due, so less than @{money(part, 0)} is enough.
              $$\begin{aligned} @{money(part, 0)} \div @{g} &\approx @{money(part / g)} \\ @{money(part, 0)} \div @{g}^2 &\approx @{money(part / g^2)} \end{aligned}$$
          - title: Add the payment due today
            text: |
              It has no time to earn anything, so it counts in full.
              $$\begin{aligned} &@{money(part / g)} + @{money(part / g^2)} \\ &+ @{money(part, 0)} \approx @{money(pv, 0)} \end{aligned}$$
          - title: Compare with the cash price
            text: |
              Both are now amounts of today's money, and @{pv > cash ? "paying cash" : "the plan"} takes less of it.
              $$@{money(max(pv, cash), 0)} - @{money(min(pv, cash), 0)} = @{money(abs(pv - cash), 0)}$$
        takeaway: Discount each installment for its own wait before comparing a plan with a cash price.
      - id: goal-with-head-start
        title: Saving for a price that keeps rising
        skill: 6
        kind: chain
        variants:
          - {price: 15000, f: 3, have: 4000, y: 4, n: 3, S: 38.14}
          - {price: 20000, f: 2, have: 6000, y: 5, n: 4, S: 52.90}
          - {price: 12000, f: 4, have: 3000, y: 3, n: 5, S: 64.58}
        let:
          cost: round(price * (1 + f / 100)^n)
          grown: round(have * (1 + y / 100)^n)
          gap: cost - grown
        prompt: |
          Bea plans to buy a used car in @{n} years. The kind she wants costs @{money(price, 0)} today, and its price rises @{f}% a year. She already has @{money(have, 0)} in an account with an APY of @{y}%.

          In that account, depositing \$1 a month for @{n} years builds up to \$@{S}. What monthly deposit does she need, to the nearest dollar?
        number:
          answer: gap / S
          decimals: 0
          unit: $
          slips:
            - value: (price - grown) / S
              why: That aims at today's price. By the time she buys, the car will cost about @{money(cost, 0)}.
            - value: (cost - have) / S
              why: That leaves her @{money(have, 0)} idle. It earns interest too, and grows to about @{money(grown, 0)}.
            - value: gap / (12 * n)
              why: That divides by the @{12 * n} months, as if the new deposits earned no interest.
        verify: near(iterate(next(bal) = bal * (1 + y / 100)^(1 / 12) + answer, have, 12 * n), iterate(up(p) = p + p * f / 100, price, n), 0.0005)
        steps:
          - title: Move the price to the day she buys
            text: |
              She has to pay the future price, which compounds at @{f}% a year.
              $$@{money(price, 0)} \times @{1 + f / 100}^@{n} \approx @{money(cost, 0)}$$
          - title: Move her savings to the same day
            text: |
              The money already in the account grows at its own rate of @{y}%.
              $$@{money(have, 0)} \times @{1 + y / 100}^@{n} \approx @{money(grown, 0)}$$
          - title: Find what the deposits must supply
            text: |
              The two amounts now belong to the same date, so they can be subtracted.
              $$@{money(cost, 0)} - @{money(grown, 0)} = @{money(gap, 0)}$$
          - title: Divide by the savings factor
            text: |
              Each \$1 of monthly deposit fills \$@{S} of that gap.
              $$\frac{@{money(gap, 0)}}{@{S}} \approx @{money(gap / S, 0)}$$
        takeaway: Carry both the price and your current savings to the goal date before sizing the deposits.
