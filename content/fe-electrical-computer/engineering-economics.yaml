skills:
  - Move a single sum through time at nominal or effective rates
  - Value uniform and gradient series of payments
  - Estimate costs and book values with indexes, inflation, and depreciation
  - Compare alternatives by present worth, annual cost, or benefit-cost ratio
  - Find break-even points and payback periods
  - Weigh risky options by expected cost
lessons:
  - id: time-value-of-money
    title: The Time Value of Money
    cards:
      - title: Match the rate to the period
        text: |
          At a rate $i$ per period, a present sum $P$ grows in $n$ periods to
          $$F = P(1 + i)^n$$
          A **nominal** yearly rate $r$, compounded $m$ times a year, means $r/m$ in each period. The **effective** yearly rate is what a dollar really earns.
          $$i_e = \left(1 + \frac{r}{m}\right)^m - 1$$
          So 10% compounded twice a year is $1.05^2 - 1 = 10.25\%$ effective. Always use the rate for the interval between payments.
      - title: A uniform series
        text: |
          Equal payments $A$ at the end of each of $n$ periods are worth $A$ times one of these factors.
          $$(P/A) = \frac{1 - (1 + i)^{-n}}{i}$$
          $$(F/A) = \frac{(1 + i)^n - 1}{i}$$
          $P$ falls **one period before the first payment**, and $F$ falls on the last. The reciprocals, $(A/P)$ and $(A/F)$, turn a sum into payments. At 10%, three yearly payments of \$100 are worth \$248.69 now. A loan's balance is the present worth of the payments still due.
      - title: A series that grows by equal steps
        text: |
          Split a steadily rising cost into a uniform series equal to its first payment, and a **gradient** of $0, G, 2G$ and so on. The gradient adds nothing in year 1. Its present worth is $G$ times
          $$(P/G) = \frac{(P/A) - n(1 + i)^{-n}}{i}$$
          At 10%, costs of \$100, \$120 and \$140 are worth
          $$100(2.487) + 20(2.329) \approx \$295$$
    problems:
      - id: rank-loan-rates
        title: Four quoted interest rates
        skill: 1
        prompt: |
          Four lenders quote these rates. Put them in order of effective annual rate, lowest first.
        order:
          - text: 12.0% a year, compounded semiannually
            why: Two periods at 6% give 12.36%, the lowest.
          - text: 12.5% a year, compounded annually
            why: With one period a year, the effective rate is the quoted 12.50%.
          - text: 1.0% a month, compounded monthly
            why: Twelve periods at 1% give 12.68%, although the nominal rate is only 12%.
          - text: 12.4% a year, compounded quarterly
            why: Four periods at 3.1% give 12.99%, the highest.
        steps:
          - title: Find each rate per compounding period
            text: |
              A nominal rate is shared equally among its periods: 6% a half year, 12.5% a year, 1% a month and 3.1% a quarter.
          - title: Grow one dollar for a year
            text: |
              The annual loan gives 1.125. For the others, interest earns interest.
              $$\begin{aligned} 1.06^2 &= 1.1236 \\ 1.01^{12} &\approx 1.1268 \\ 1.031^4 &\approx 1.1299 \end{aligned}$$
          - title: Compare the growth
            text: |
              The effective rates are 12.36% (semiannual), 12.50% (annual), 12.68% (monthly) and 12.99% (quarterly).
        takeaway: Quoted rates can be compared only after converting them to the same effective period.
      - id: deposit-for-battery
        title: A deposit for a future replacement
        skill: 1
        variants:
          - {F: 80000, r: 8, n: 10}
          - {F: 45000, r: 12, n: 6}
          - {F: 120000, r: 10, n: 8}
        let:
          q: r / 400
          P: F / (1 + q)^(4 * n)
        prompt: |
          A battery bank will cost @{money(F, 0)} to replace in @{n} years. An account pays a nominal @{r}% per year, compounded quarterly. The single deposit needed today is most nearly:
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: P}
          wrong:
            - value: F / (1 + r / 100)^n
              why: That compounds once a year. Quarterly compounding earns more, so less is needed.
            - value: F / (1 + q)^n
              why: That uses the quarterly rate for only @{n} periods. There are @{4 * n} quarters.
            - value: F / (1 + r * n / 100)
              why: That uses simple interest, with no interest on the interest.
        verify: near(iterate(f(x) = x + x * r / 400, answer, 4 * n), F)
        steps:
          - title: Find the rate for one compounding period
            text: |
              The nominal rate is split among four quarters, so each earns $@{r}\%/4 = @{r / 4}\%$.
          - title: Count periods of the same length
            text: |
              Interest is added $4 \times @{n} = @{4 * n}$ times before the money is needed.
          - title: Discount the future cost
            text: |
              Divide by the growth over all those quarters.
              $$P = \frac{@{commas(F)}}{@{1 + q}^@{4 * n}} \approx @{money(round(P / 100) * 100, 0)}$$
        takeaway: The rate and the number of periods must refer to the same unit of time.
      - id: deferred-royalties
        title: Payments that start later
        skill: 2
        kind: chain
        variants:
          - {A: 12000, a: 4, b: 10, r: 0.08}
          - {A: 20000, a: 5, b: 12, r: 0.1}
          - {A: 7500, a: 3, b: 8, r: 0.06}
        let:
          n: b - a + 1
          K: (1 - (1 + r)^(-n)) / r
          P: A * K / (1 + r)^(a - 1)
        prompt: |
          A license will pay @{money(A, 0)} at the end of each year from year @{a} through year @{b}. At @{pct(r)} per year, its present worth is most nearly:
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: P}
          wrong:
            - value: P / (1 + r)
              why: That discounts the series by @{a} years. Its worth already falls at year @{a - 1}, one year before the first payment.
            - value: A * K
              why: That is the worth at year @{a - 1}. It still has to be brought back to today.
            - value: P - A / (1 + r)^b
              why: That counts @{n - 1} payments. Years @{a} through @{b} include both ends, which makes @{n}.
        verify: near(answer, sumOf(f(k) = A / (1 + r)^k, a, b))
        steps:
          - title: Count the payments and find their factor
            text: |
              Both end years have a payment, so there are @{n}.
              $$(P/A) = \frac{1 - @{1 + r}^{-@{n}}}{@{r}} \approx @{fix(K, 4)}$$
          - title: Place the equivalent sum in time
            text: |
              The factor gives a value one year before the first payment, at year @{a - 1}.
              $$@{commas(A)} \times @{fix(K, 4)} \approx @{money(A * K, 0)}$$
          - title: Bring that sum back to today
            text: |
              It is now a single amount, @{a - 1} years away.
              $$P = \frac{@{commas(A * K)}}{@{1 + r}^@{a - 1}} \approx @{money(round(P / 100) * 100, 0)}$$
        takeaway: The present-worth factor of a series lands one period before its first payment.
      - id: rising-maintenance
        title: Maintenance that rises each year
        skill: 2
        kind: chain
        variants:
          - {A: 4000, G: 600, n: 8, r: 0.08}
          - {A: 9000, G: 1500, n: 10, r: 0.06}
          - {A: 2500, G: 800, n: 6, r: 0.1}
        let:
          K: (1 - (1 + r)^(-n)) / r
          H: (K - n * (1 + r)^(-n)) / r
          P: A * K + G * H
        prompt: |
          Maintaining a generator will cost @{money(A, 0)} at the end of year 1, and @{money(G, 0)} more each year than the year before, through year @{n}. At @{pct(r)} per year, $(P/A) = @{fix(K, 4)}$ and $(P/G) = @{fix(H, 4)}$ for @{n} years. The equivalent uniform annual cost is most nearly:
        choice:
          show: '@{money(round(it / 10) * 10, 0)}'
          right: {value: P / K}
          wrong:
            - value: A + G * (n - 1) / 2
              why: That is the plain average of the costs. Discounting gives the later, larger ones less weight.
            - value: P / n
              why: That divides the present worth by @{n}, which spreads it over the years with no interest.
            - value: P / K + G
              why: That starts the increases in year 1. The first increase comes in year 2.
        verify: near(sumOf(f(k) = answer / (1 + r)^k, 1, n), sumOf(g(k) = (A + (k - 1) * G) / (1 + r)^k, 1, n))
        steps:
          - title: Split the costs into two series
            text: |
              One is a steady @{money(A, 0)} a year. The other is a gradient that is zero in year 1 and grows by @{money(G, 0)} a year.
          - title: Find the present worth of the gradient
            text: |
              Only this part needs converting, since the other is already uniform.
              $$@{commas(G)} \times @{fix(H, 4)} \approx @{money(G * H, 0)}$$
          - title: Spread it evenly and add the base
            text: |
              Dividing by $(P/A)$ turns a present sum into equal yearly amounts.
              $$@{commas(A)} + \frac{@{commas(G * H)}}{@{fix(K, 4)}} \approx @{money(round(P / K / 10) * 10, 0)}$$
        takeaway: A rising cost is a uniform series plus a gradient whose first step comes in year 2.
      - id: yearly-deposits-monthly-interest
        title: Yearly deposits with monthly compounding
        skill: 1
        kind: chain
        variants:
          - {F: 500000, r: 12, n: 10}
          - {F: 800000, r: 9, n: 15}
          - {F: 900000, r: 7.2, n: 20}
        let:
          q: (1 + r / 1200)^12 - 1
          K: ((1 + q)^n - 1) / q
        prompt: |
          A cooperative needs @{money(F, 0)} in @{n} years to rebuild a substation. It will make equal deposits at the end of each year into a fund paying a nominal @{r}% per year, compounded monthly. Each deposit must be most nearly:
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: F / K}
          wrong:
            - value: F * (r / 100) / ((1 + r / 100)^n - 1)
              why: That uses the nominal @{r}% as the yearly rate and ignores the monthly compounding.
            - value: 12 * F * (r / 1200) / ((1 + q)^n - 1)
              why: That adds up twelve monthly deposits. Money held back until the year's end earns less, so more is needed.
            - value: F / K + F * q
              why: That uses $(A/P)$, which repays a sum received today. This sum is needed in the future.
        verify: 'near(iterate(f(x, k) = x * (1 + r / 1200) + (mod(k, 12) == 0 ? answer : 0), 0, 12 * n), F)'
        steps:
          - title: Find the rate between deposits
            text: |
              Deposits are a year apart, and a year holds twelve periods at @{r / 12}%.
              $$i_e = @{1 + r / 1200}^{12} - 1 \approx @{fix(q, 5)}$$
          - title: Find what one dollar a year grows to
            text: |
              The target falls on the date of the last deposit, so use $(F/A)$.
              $$\frac{@{fix(1 + q, 5)}^@{n} - 1}{@{fix(q, 5)}} \approx @{fix(K, 2)}$$
          - title: Scale up to the target
            text: |
              The fund is proportional to the size of the deposit.
              $$A = \frac{@{commas(F)}}{@{fix(K, 2)}} \approx @{money(round(F / K / 100) * 100, 0)}$$
        takeaway: When compounding is more frequent than the payments, use the effective rate for the payment interval.
      - id: loan-payoff
        title: Paying off a loan early
        skill: 2
        kind: chain
        variants:
          - {P: 60000, r: 9, y: 5, k: 24}
          - {P: 150000, r: 6, y: 10, k: 48}
          - {P: 40000, r: 12, y: 6, k: 30}
        let:
          q: r / 1200
          n: 12 * y
          A: P * q / (1 - (1 + q)^(-n))
          K: (1 - (1 + q)^(k - n)) / q
        prompt: |
          A lab borrows @{money(P, 0)} at a nominal @{r}% per year, compounded monthly, to be repaid in equal end-of-month payments over @{y} years. Just after the @{ordinal(k)} payment, the balance owed is most nearly:
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: A * K}
          wrong:
            - value: A * (n - k)
              why: That adds up the remaining payments, including interest that has not yet accrued.
            - value: P - A * k
              why: That credits every payment wholly to principal, but part of each paid interest.
            - value: P * (n - k) / n
              why: That repays the principal evenly. Early payments hold more interest, so the balance falls more slowly at first.
        verify: 'left(a, m) = iterate(f(x) = x * (1 + r / 1200) - a, P, m); pay = left(0, 12 * y) / (left(0, 12 * y) - left(1, 12 * y)); near(answer, left(pay, k))'
        steps:
          - title: Find the monthly payment
            text: |
              The loan runs for @{n} months at @{r / 12}% a month.
              $$A = \frac{@{commas(P)} \times @{q}}{1 - @{1 + q}^{-@{n}}} \approx @{money(A)}$$
          - title: Find the factor for the payments left
            text: |
              There are @{n - k} to go, and the next is one month away.
              $$\frac{1 - @{1 + q}^{-@{n - k}}}{@{q}} \approx @{fix(K, 3)}$$
          - title: Value them on the payoff date
            text: |
              The lender is owed a sum equivalent to those payments.
              $$@{commas(A, 2)} \times @{fix(K, 3)} \approx @{money(round(A * K / 100) * 100, 0)}$$
        takeaway: A loan's balance is the present worth of its remaining payments.
  - id: costs-and-alternatives
    title: Estimating Costs and Comparing Options
    cards:
      - title: Indexes, size, and inflation
        text: |
          Update an old price by the ratio of a **cost index**, new over old. Scale for size by the ratio of capacities raised to a given exponent: with 0.6, doubling the size multiplies the cost by $2^{0.6} \approx 1.52$.

          With inflation $f$ and a real rate $i$, the market rate is
          $$d = i + f + if$$
          Discount actual future dollars at $d$, and dollars of today's buying power at $i$.
      - title: Depreciation and book value
        text: |
          **Book value** is the first cost, installation included, less all the depreciation taken so far.

          **Straight-line** depreciation takes the cost less the salvage value in equal parts. A \$9,000 tool with a \$1,000 salvage value and a 4-year life loses \$2,000 a year.

          **MACRS** takes a listed percentage of the original cost each year. It ignores salvage value, and its percentages already allow for a half year at each end.
      - title: Put alternatives on one footing
        text: |
          For unequal lives, compare the **equivalent uniform annual cost**, with first cost $P$, salvage $S$ and yearly cost $M$.
          $$P(A/P) - S(A/F) + M$$
          A useful shortcut is $(A/F) = (A/P) - i$. A cost $A$ that goes on forever has the **capitalized** worth $A/i$, so \$500 a year at 5% is worth \$10,000.

          A public project is justified when its benefits over its costs, both in present or both in annual terms, reach 1. A costlier alternative must pass that test on its **extra** benefit and **extra** cost.
    problems:
      - id: straight-line-book-value
        title: Book value of a test chamber
        skill: 3
        variants:
          - {C: 84000, I: 6000, S: 10000, n: 10, k: 4}
          - {C: 50000, I: 4000, S: 6000, n: 8, k: 5}
          - {C: 125000, I: 10000, S: 15000, n: 12, k: 7}
        let:
          D: (C + I - S) / n
        prompt: |
          A test chamber costs @{money(C, 0)}, plus @{money(I, 0)} to install. It is depreciated by the straight-line method over @{n} years to a salvage value of @{money(S, 0)}. What is its book value at the end of year @{k}?
        number:
          answer: C + I - k * D
          unit: $
          slips:
            - value: C - k * (C - S) / n
              why: That leaves out installation, which is part of the cost being depreciated.
            - value: (C + I) * (1 - k / n)
              why: That depreciates the chamber to zero and not to its salvage value.
        verify: near((answer - S) / (n - k), (C + I - answer) / k)
        steps:
          - title: Find the cost basis
            text: |
              It includes what was spent to put the chamber into service.
              $$@{commas(C)} + @{commas(I)} = @{money(C + I, 0)}$$
          - title: Find the yearly depreciation
            text: |
              Only the value that will be lost is spread over the life.
              $$\frac{@{commas(C + I)} - @{commas(S)}}{@{n}} = @{money(D, 0)}$$
          - title: Subtract the years taken
            text: |
              Start again from the full basis, not from the basis less salvage.
              $$@{commas(C + I)} - @{k}(@{commas(D)}) = @{money(C + I - k * D, 0)}$$
        takeaway: Straight-line book value falls evenly from the installed cost to the salvage value.
      - id: scale-a-transformer-price
        title: Estimating from an old purchase
        skill: 3
        kind: chain
        variants:
          - {C: 240000, a: 10, b: 25, x: 0.7, p: 180, q: 252}
          - {C: 150000, a: 5, b: 15, x: 0.6, p: 200, q: 270}
          - {C: 400000, a: 20, b: 50, x: 0.65, p: 160, q: 200}
        let:
          K: (b / a)^x
          N: C * K * q / p
        prompt: |
          A @{a} MVA transformer cost @{money(C, 0)} when an equipment cost index stood at @{p}. The index is now @{q}, and the cost-capacity exponent is @{x}. The cost of a similar @{b} MVA transformer today is most nearly:
        choice:
          show: '@{money(round(it / 1000) * 1000, 0)}'
          right: {value: N}
          wrong:
            - value: C * K
              why: That is the larger unit at the old price level. The index has risen since.
            - value: C * b / a * q / p
              why: That makes cost proportional to capacity and ignores the economy of scale.
            - value: C * (b / a * q / p)^x
              why: That applies the exponent to the index ratio too. It belongs only to capacity.
        verify: near(log((answer / q) / (C / p)) / log(b / a), x)
        steps:
          - title: Bring the old price up to date
            text: |
              Prices of the same equipment move in proportion to the index.
              $$@{commas(C)} \times \frac{@{q}}{@{p}} = @{money(C * q / p, 0)}$$
          - title: Find the factor for size
            text: |
              An exponent below 1 means that cost grows more slowly than capacity.
              $$\left(\frac{@{b}}{@{a}}\right)^{@{x}} \approx @{fix(K, 4)}$$
          - title: Combine the two adjustments
            text: |
              The size factor multiplies today's price of the smaller unit.
              $$@{commas(C * q / p)} \times @{fix(K, 4)} \approx @{money(round(N / 1000) * 1000, 0)}$$
        takeaway: An index scales a cost directly, while capacity scales it through an exponent.
      - id: macrs-appraisal
        title: Appraisal against book value
        skill: 3
        kind: chain
        variants:
          - {C: 200000, S: 20000, X: 110000}
          - {C: 150000, S: 25000, X: 90000}
          - {C: 350000, S: 50000, X: 200000}
        let:
          B: 0.288 * C
        prompt: |
          A machine costing @{money(C, 0)}, with an expected salvage value of @{money(S, 0)}, is depreciated as 5-year MACRS property. The rates for years 1 to 4 are 20.00%, 32.00%, 19.20% and 11.52%. After the deductions for years 1 to 3, it is appraised at @{money(X, 0)}. The appraisal exceeds the book value by most nearly:
        choice:
          show: '@{money(round(it / 100) * 100, 0)}'
          right: {value: X - B}
          wrong:
            - value: X - (C - 0.712 * (C - S))
              why: That subtracts the salvage value before applying the rates. MACRS ignores salvage.
            - value: X - C * 0.8 * 0.68 * 0.808
              why: That applies each rate to the remaining balance. MACRS rates apply to the original cost.
            - value: X - 0.192 * C
              why: That subtracts the third year's depreciation, which is not the book value.
        verify: near(X - answer, C * (0.1152 + 0.1152 + 0.0576))
        steps:
          - title: Add the rates used so far
            text: |
              All the rates refer to the same original cost, so they can be added.
              $$20\% + 32\% + 19.2\% = 71.2\%$$
          - title: Find the book value
            text: |
              The expected salvage value plays no part in MACRS.
              $$@{commas(C)}(1 - 0.712) = @{money(B, 0)}$$
          - title: Compare it with the appraisal
            text: |
              The tax schedule has written the machine down faster than the market has.
              $$@{commas(X)} - @{commas(B)} = @{money(X - B, 0)}$$
        takeaway: MACRS percentages apply to the full original cost, with no deduction for salvage.
      - id: capitalized-line-cost
        title: The cost of keeping a line forever
        skill: 4
        kind: chain
        variants:
          - {P: 900, M: 18, R: 200, n: 10, r: 0.06}
          - {P: 1500, M: 30, R: 450, n: 15, r: 0.05}
          - {P: 600, M: 24, R: 240, n: 8, r: 0.08}
        let:
          A: R * r / ((1 + r)^n - 1)
          T: P + (M + A) / r
        prompt: |
          A line costs @{money(1000 * P, 0)} to build and @{money(1000 * M, 0)} a year to maintain. It needs a @{money(1000 * R, 0)} overhaul at the end of every @{n} years, and will be kept forever. At @{pct(r)} per year, its capitalized cost is most nearly:
        choice:
          show: '@{money(it / 1000)} million'
          right: {value: T}
          wrong:
            - value: P + M / r + R / (1 + r)^n
              why: That counts only the first overhaul. They recur forever.
            - value: P + (M + R / n) / r
              why: That spreads each overhaul evenly over @{n} years, ignoring the interest that the savings earn.
            - value: T + R
              why: That annualizes the overhaul with $(A/P)$, which adds one on the day the line is built.
        verify: near(answer, P + sumOf(f(k) = M / (1 + r)^k + R / (1 + r)^(n * k), 1, 400))
        steps:
          - title: Turn the overhauls into a yearly amount
            text: |
              Each comes at the end of its cycle, so use $(A/F)$. In thousands of dollars,
              $$\frac{@{R} \times @{r}}{@{1 + r}^@{n} - 1} \approx @{fix(A, 2)}$$
          - title: Find the fund that pays the yearly costs forever
            text: |
              Its interest alone must cover maintenance and overhauls, so divide by the rate.
              $$\frac{@{M} + @{fix(A, 2)}}{@{r}} \approx @{fix((M + A) / r, 0)}$$
          - title: Add the first cost
            text: |
              Construction is already a present amount. The total is $@{P} + @{fix((M + A) / r, 0)} = @{fix(T, 0)}$ thousand, or about @{money(T / 1000)} million.
        takeaway: To capitalize a recurring cost, make it annual and divide by the interest rate.
      - id: fixed-payments-with-inflation
        title: A fixed contract during inflation
        skill: 3
        kind: chain
        variants:
          - {A: 50000, n: 12, r: 0.06, f: 0.04}
          - {A: 80000, n: 10, r: 0.08, f: 0.05}
          - {A: 30000, n: 15, r: 0.05, f: 0.03}
        let:
          d: r + f + r * f
          K: (1 - (1 + d)^(-n)) / d
        prompt: |
          A tower lease pays a fixed @{money(A, 0)} at the end of each year for @{n} years, with no adjustment for inflation. Inflation is @{pct(f)} per year, and a buyer requires a real return of @{pct(r)} per year. The most that the buyer should pay for the lease is most nearly:
        choice:
          show: '@{money(round(it / 1000) * 1000, 0)}'
          right: {value: A * K}
          wrong:
            - value: A * (1 - (1 + r)^(-n)) / r
              why: That discounts at the real rate, which is right only if the payments rise with inflation.
            - value: A * (1 - (1 + r - f)^(-n)) / (r - f)
              why: That subtracts inflation from a rate that is already real. The buyer must earn inflation on top of it.
            - value: A * (1 - (1 + r)^(-n)) / r / (1 + f)^n
              why: That deflates every payment by all @{n} years of inflation. Earlier payments lose less.
        verify: near(answer, sumOf(g(k) = A / (1 + f)^k / (1 + r)^k, 1, n))
        steps:
          - title: Choose the rate that suits these dollars
            text: |
              The payments are actual dollars, so the rate must cover both inflation and the real return.
              $$@{r} + @{f} + @{r} \times @{f} = @{d}$$
          - title: Find the series factor at that rate
            text: |
              In actual dollars the payments are uniform, so $(P/A)$ applies.
              $$\frac{1 - @{1 + d}^{-@{n}}}{@{d}} \approx @{fix(K, 3)}$$
          - title: Value the lease
            text: |
              Any higher price would earn less than the required real return.
              $$@{commas(A)} \times @{fix(K, 3)} \approx @{money(round(A * K / 1000) * 1000, 0)}$$
        takeaway: Discount actual dollars at a rate that includes inflation.
      - id: incremental-benefit-cost
        title: Whether the costlier upgrade is justified
        skill: 4
        kind: chain
        variants:
          - {P: 400, Q: 700, M: 10, N: 16, B: 90, C: 118, n: 20, r: 0.06}
          - {P: 500, Q: 900, M: 12, N: 20, B: 110, C: 166, n: 25, r: 0.08}
          - {P: 300, Q: 800, M: 8, N: 18, B: 75, C: 107, n: 30, r: 0.05}
        let:
          K: r / (1 - (1 + r)^(-n))
          D: (Q - P) * K + N - M
          X: (C - B) / D
        prompt: |
          A city will build one of two feeder upgrades. Each lasts @{n} years with no salvage value, and interest is @{pct(r)} per year. Amounts are in thousands of dollars.

          | Item | X | Y |
          |---|---|---|
          | First cost | @{P} | @{Q} |
          | Yearly upkeep | @{M} | @{N} |
          | Yearly benefit | @{B} | @{C} |

          With upkeep counted as a cost, the incremental benefit-cost ratio of Y over X is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: X}
          wrong:
            - value: C / (Q * K + N)
              why: That is Y's own ratio, which compares it with doing nothing and not with X.
            - value: (C - B) / ((Q - P) * K)
              why: That leaves out Y's extra upkeep.
            - value: (C - B) / ((Q - P) / n + N - M)
              why: That spreads the extra first cost over the life with no interest.
        verify: 'w = sumOf(f(k) = (1 + r)^(-k), 1, n); near(answer * (Q + N * w - P - M * w), C * w - B * w)'
        steps:
          - title: Take the differences between the plans
            text: |
              In thousands, Y costs @{Q - P} more to build and @{N - M} more a year to keep, and gives @{C - B} more a year in benefits.
          - title: Put the extra cost on a yearly basis
            text: |
              The capital recovery factor spreads the first cost with interest.
              $$(A/P) = \frac{@{r}}{1 - @{1 + r}^{-@{n}}} \approx @{fix(K, 5)}$$
              $$@{Q - P} \times @{fix(K, 5)} + @{N - M} \approx @{fix(D, 2)}$$
          - title: Divide extra benefit by extra cost
            text: |
              Both are now yearly amounts.
              $$\frac{@{C - B}}{@{fix(D, 2)}} \approx @{fix(X, 2)}$$
              @{X > 1 ? "The ratio is above 1, so the extra spending on Y is justified." : "The ratio is below 1, so the city should build X, although Y would pass on its own."}
        takeaway: Between exclusive projects, judge the costlier one by its extra benefit over its extra cost.
      - id: unequal-lives
        title: Two power supplies with different lives
        skill: 4
        kind: chain
        variants:
          - {P: 30000, M: 5000, a: 4, Q: 60000, N: 3000, S: 12000, b: 10, r: 0.1}
          - {P: 24000, M: 3500, a: 5, Q: 70000, N: 2000, S: 10000, b: 12, r: 0.08}
          - {P: 45000, M: 7000, a: 6, Q: 90000, N: 2500, S: 20000, b: 10, r: 0.12}
        let:
          J: r / (1 - (1 + r)^(-a))
          K: r / (1 - (1 + r)^(-b))
          X: P * J + M
          Y: Q * K - S * (K - r) + N
        prompt: |
          A plant needs a backup supply indefinitely, and either model can be replaced at the same cost. Interest is @{pct(r)} per year.

          | Item | X | Y |
          |---|---|---|
          | First cost | @{money(P, 0)} | @{money(Q, 0)} |
          | Yearly cost | @{money(M, 0)} | @{money(N, 0)} |
          | Salvage | \$0 | @{money(S, 0)} |
          | Life (years) | @{a} | @{b} |

          Which has the lower equivalent uniform annual cost, and by most nearly how much?
        choice:
          show: '@{it > 0 ? "Y" : "X"}, by @{money(round(abs(it) / 10) * 10, 0)}'
          right: {value: X - Y}
          wrong:
            - value: X - Q * K - N
              why: That leaves out Y's salvage value, which lowers its annual cost.
            - value: P / a + M - (Q - S) / b - N
              why: That divides each net cost by its life, as if money earned no interest.
            - value: X - (Q - S) * K - N
              why: That takes the salvage value off the first cost, as if it came today and not in @{b} years.
        verify: 'v(k) = (1 + r)^(-k); near(answer, M + P / sumOf(v, 1, a) - N - (Q - S * v(b)) / sumOf(v, 1, b))'
        steps:
          - title: Find a recovery factor for each life
            text: |
              Annual costs repeat with each replacement, so each model is spread over its own life.
              $$\frac{@{r}}{1 - @{1 + r}^{-@{a}}} \approx @{fix(J, 5)}$$
              $$\frac{@{r}}{1 - @{1 + r}^{-@{b}}} \approx @{fix(K, 5)}$$
          - title: Annualize model X
            text: |
              It has no salvage value, so add only its yearly cost.
              $$\begin{aligned} &@{commas(P)} \times @{fix(J, 5)} + @{commas(M)} \\ &\approx @{money(X, 0)} \end{aligned}$$
          - title: Annualize model Y
            text: |
              Salvage is a future receipt, credited through $(A/F)$, which is $(A/P)$ less the interest rate.
              $$\begin{aligned} &@{commas(Q)} \times @{fix(K, 5)} + @{commas(N)} \\ &- @{commas(S)} \times @{fix(K - r, 5)} \\ &\approx @{money(Y, 0)} \end{aligned}$$
          - title: Compare the two
            text: |
              Model @{X > Y ? "Y" : "X"} costs less each year, by
              $$@{commas(max(X, Y))} - @{commas(min(X, Y))} \approx @{money(round(abs(X - Y) / 10) * 10, 0)}$$
        takeaway: Annual cost compares unequal lives directly, with salvage credited as a future amount.
  - id: break-even-and-risk
    title: Break-Even and Risk
    cards:
      - title: Where two costs meet
        text: |
          A **break-even** point is the volume at which two alternatives cost the same, or at which revenue equals cost. Divide the extra fixed cost by what each unit saves or earns.
          $$Q = \frac{\text{extra fixed cost}}{\text{gain per unit}}$$
          A fixture that costs \$600 a year and saves \$2 a board breaks even at 300 boards a year. If the fixed cost is a purchase, first make it annual with the factor
          $$(A/P) = \frac{i}{1 - (1 + i)^{-n}}$$
      - title: Simple and discounted payback
        text: |
          **Simple payback** divides the first cost $P$ by the net yearly saving $A$. **Discounted payback** waits until the present worth of the savings reaches $P$, so it is always longer. Solving the series formula for $n$ gives
          $$n = \frac{-\ln(1 - iP/A)}{\ln(1 + i)}$$
          With $P/A = 4$ at 10%, simple payback takes 4 years and discounted payback about 5.4.
      - title: Expected cost and decision trees
        text: |
          An **expected cost** weights each outcome by its probability. A 2% yearly chance of a \$50,000 loss counts as \$1,000 a year. Costs that are paid whatever happens count in full.

          In a decision tree, a circle is a chance event and a square is a choice. Work from the tips back to the start. At a circle take the expected cost, and at a square take the cheapest branch.
    problems:
      - id: volume-for-profit
        title: Sales needed for a target profit
        skill: 5
        variants:
          - {F: 180000, p: 80, v: 46, c: 5, T: 60000}
          - {F: 250000, p: 150, v: 85, c: 10, T: 100000}
          - {F: 96000, p: 50, v: 24, c: 4, T: 36000}
        let:
          g: p - v - p * c / 100
        prompt: |
          A sensor sells for @{money(p, 0)}. Each costs @{money(v, 0)} to make, and a sales agent takes @{c}% of the price. Fixed costs are @{money(F, 0)} a year. How many sensors must be sold each year for a profit of @{money(T, 0)} before tax?
        number:
          answer: (F + T) / g
          slips:
            - value: F / g
              why: That only breaks even. The sales must also supply the profit.
            - value: (F + T) / (p - v)
              why: That leaves out the agent's share of each sale.
        verify: near(answer * p * (1 - c / 100) - answer * v - F, T)
        steps:
          - title: Find what each sale contributes
            text: |
              The agent's @{money(p * c / 100, 0)} is a variable cost, just like manufacturing.
              $$@{p} - @{v} - @{p * c / 100} = @{money(g, 0)}$$
          - title: Find what the sales must cover
            text: |
              The target profit acts like one more fixed cost.
              $$@{commas(F)} + @{commas(T)} = @{money(F + T, 0)}$$
          - title: Divide to get the volume
            text: |
              Each sensor supplies @{money(g, 0)} of that total.
              $$\frac{@{commas(F + T)}}{@{g}} = @{commas((F + T) / g)}$$
        takeaway: Required volume is fixed cost plus target profit, divided by the margin on each unit.
      - id: surge-break-even-risk
        title: The risk that justifies protection
        skill: 6
        variants:
          - {C: 3600, L: 120000, D: 30000}
          - {C: 9000, L: 200000, D: 80000}
          - {C: 2500, L: 75000, D: 25000}
        prompt: |
          A severe surge would cost a plant @{money(L, 0)}. Protection costing @{money(C, 0)} a year would cut that loss to @{money(D, 0)}. At most one such surge occurs in a year. The yearly probability of a surge at which the protection just pays for itself is most nearly:
        choice:
          show: '@{pct(it, 1)}'
          right: {value: C / (L - D)}
          wrong:
            - value: C / L
              why: That assumes the protection prevents the whole loss, but @{money(D, 0)} remains.
            - value: C / D
              why: That divides by the loss that remains, not by the loss that is avoided.
            - value: (C + D) / L
              why: That charges the reduced loss every year. It occurs only when there is a surge.
        verify: near(answer * (C + D) + (1 - answer) * C, answer * L)
        steps:
          - title: Write each expected yearly cost
            text: |
              With probability $p$, going unprotected costs $@{commas(L)}p$ on average. Protection is paid for in every year, so it costs $@{commas(C)} + @{commas(D)}p$.
          - title: Set the two equal
            text: |
              Collecting the terms in $p$ shows that the expected loss avoided must match the fee.
              $$@{commas(L - D)}p = @{commas(C)}$$
          - title: Solve for the probability
            text: |
              At any higher risk, protection is the cheaper choice.
              $$p = \frac{@{commas(C)}}{@{commas(L - D)}} = @{pct(C / (L - D), 1)}$$
        takeaway: Protection pays when the probability times the loss avoided exceeds its cost.
      - id: discounted-payback
        title: Payback with interest
        skill: 5
        kind: chain
        variants:
          - {P: 90000, S: 18000, M: 3000, r: 0.1}
          - {P: 140000, S: 24000, M: 4000, r: 0.08}
          - {P: 54000, S: 15000, M: 3000, r: 0.12}
        let:
          A: S - M
          Z: 1 - r * P / A
          n: -log(Z) / log(1 + r)
        prompt: |
          A solar array costs @{money(P, 0)}. It saves @{money(S, 0)} a year in energy and costs @{money(M, 0)} a year to maintain, both at year's end. At @{pct(r)} per year, its discounted payback period is most nearly:
        choice:
          show: '@{fix(it, 1)} years'
          right: {value: n}
          wrong:
            - value: P / A
              why: That is the simple payback, which values distant savings as highly as early ones.
            - value: -log(1 - r * P / S) / log(1 + r)
              why: That uses the energy saving without subtracting maintenance.
            - value: log(1 + r * P / A) / log(1 + r)
              why: That compares the future worth of the savings with today's cost. Both must be at the same date.
        verify: near(P * (1 + r)^answer, (S - M) * ((1 + r)^answer - 1) / r)
        steps:
          - title: Equate the cost with the discounted savings
            text: |
              After maintenance, the array saves @{money(A, 0)} a year, so the series factor must reach
              $$\frac{1 - @{1 + r}^{-n}}{@{r}} = \frac{@{commas(P)}}{@{commas(A)}} = @{P / A}$$
          - title: Isolate the power
            text: |
              Multiply by the rate and subtract from 1.
              $$@{1 + r}^{-n} = 1 - @{r} \times @{P / A} = @{Z}$$
          - title: Take logarithms
            text: |
              That brings $n$ down from the exponent.
              $$n = \frac{-\ln(@{Z})}{\ln(@{1 + r})} \approx @{fix(n, 1)}$$
              As expected, this is longer than the simple payback of @{P / A} years.
        takeaway: Discounted payback is the life at which the net savings have a present worth equal to the first cost.
      - id: flood-wall-height
        title: How much flood protection to buy
        skill: 6
        kind: chain
        variants:
          - {L: 900, p: [0.1, 0.03, 0.01], C: [0, 250, 600], r: 0.08, n: 25}
          - {L: 2000, p: [0.08, 0.04, 0.01], C: [0, 300, 700], r: 0.06, n: 30}
          - {L: 1200, p: [0.1, 0.02, 0.005], C: [0, 400, 800], r: 0.1, n: 20}
        let:
          K: r / (1 - (1 + r)^(-n))
          T: C * K + p * L
          best: 'T[2] < T[3] ? 2 : 3'
        prompt: |
          A flood at a substation does @{money(1000 * L, 0)} of damage. A wall would last @{n} years, with no salvage value. Interest is @{pct(r)} per year.

          | Wall | First cost | Yearly flood risk |
          |---|---|---|
          | None | \$0 | @{pct(p[1])} |
          | Low | @{money(1000 * C[2], 0)} | @{pct(p[2])} |
          | High | @{money(1000 * C[3], 0)} | @{pct(p[3])} |

          For the most economical plan, the total expected annual cost is most nearly:
        choice:
          show: '@{money(round(it * 10) * 100, 0)}'
          right: {value: min(T)}
          wrong:
            - value: T[5 - best]
              why: 'That is the total for the @{best == 2 ? "high" : "low"} wall, and the other wall costs less overall.'
            - value: min(C / n + p * L)
              why: That spreads the cost of the wall over its life without interest.
            - value: C[best] * K
              why: That is the wall alone. The floods that still get over it add an expected loss.
        verify: 'w = sumOf(v(k) = (1 + r)^(-k), 1, n); near(answer * w, min(C + p * L * w))'
        steps:
          - title: Find the factor that makes a first cost annual
            text: |
              The risk is given per year, so the walls must be priced per year too.
              $$(A/P) = \frac{@{r}}{1 - @{1 + r}^{-@{n}}} \approx @{fix(K, 5)}$$
          - title: Find each expected yearly loss
            text: |
              Multiply the damage by each probability. In thousands of dollars, that gives @{p[1] * L} with no wall, @{p[2] * L} with the low wall and @{p[3] * L} with the high wall.
          - title: Add and compare
            text: |
              For the low and high walls, the totals are
              $$@{C[2]} \times @{fix(K, 5)} + @{p[2] * L} \approx @{fix(T[2], 1)}$$
              $$@{C[3]} \times @{fix(K, 5)} + @{p[3] * L} \approx @{fix(T[3], 1)}$$
              The @{best == 2 ? "low" : "high"} wall beats both the other wall and doing nothing, at about @{money(round(min(T) * 10) * 100, 0)} a year.
        takeaway: The best level of protection minimizes its own annual cost plus the expected loss that remains.
      - id: efficient-motor-hours
        title: Running hours that justify a better motor
        skill: 5
        kind: chain
        variants:
          - {hp: 50, a: 0.9, b: 0.94, D: 2400, c: 0.1, n: 10, r: 0.1}
          - {hp: 100, a: 0.92, b: 0.95, D: 5000, c: 0.08, n: 12, r: 0.12}
          - {hp: 30, a: 0.88, b: 0.93, D: 1800, c: 0.12, n: 8, r: 0.08}
        let:
          W: 0.746 * hp
          S: W / a - W / b
          A: D * r / (1 - (1 + r)^(-n))
          H: A / (S * c)
        prompt: |
          A pump needs @{hp} hp at its shaft (1 hp = 0.746 kW). A motor that is @{pct(b)} efficient costs @{money(D, 0)} more than one that is @{pct(a)} efficient. Both last @{n} years with no salvage value. Energy costs @{money(c)} per kWh, and interest is @{pct(r)} per year. The yearly running time at which they break even is most nearly:
        choice:
          show: '@{commas(round(it / 10) * 10)} h'
          right: {value: H}
          wrong:
            - value: D / n / (S * c)
              why: That spreads the extra price over @{n} years with no interest.
            - value: A / (W * (b - a) * c)
              why: That multiplies the output by the difference in efficiency. Each input is the output divided by its efficiency.
            - value: H * 0.746
              why: That treats horsepower as kilowatts, which overstates the saving.
        verify: 'bill(eff) = sumOf(f(k) = answer * c * hp * 0.746 / eff / (1 + r)^k, 1, n); near(bill(a), bill(b) + D)'
        steps:
          - title: Make the extra price an annual cost
            text: |
              The saving comes year by year, so spread the price with $(A/P)$.
              $$\frac{@{commas(D)} \times @{r}}{1 - @{1 + r}^{-@{n}}} \approx @{money(A)}$$
          - title: Find the power saved
            text: |
              Both motors deliver @{W} kW, and each draws that divided by its efficiency.
              $$\frac{@{W}}{@{a}} - \frac{@{W}}{@{b}} \approx @{fix(S, 4)}\ \text{kW}$$
          - title: Find the hours that repay the cost
            text: |
              Each running hour saves that many kilowatt-hours at @{money(c)} each.
              $$\frac{@{fix(A, 2)}}{@{fix(S, 4)} \times @{c}} \approx @{commas(round(H / 10) * 10)}\ \text{h}$$
              With more use than this, the efficient motor is cheaper.
        takeaway: Break-even use is the extra annual capital cost divided by the saving per hour.
      - id: repair-decision-tree
        title: A decision with a second choice inside it
        skill: 6
        kind: chain
        variants:
          - {N: 100, R: 30, p: 0.6, X: 130, W: 50, q: 0.7}
          - {N: 150, R: 40, p: 0.7, X: 180, W: 120, q: 0.4}
          - {N: 210, R: 60, p: 0.6, X: 250, W: 80, q: 0.8}
        let:
          E: W + (1 - q) * X
          B: min(E, X)
          T: R + (1 - p) * B
        prompt: |
          A damaged generator can be replaced now for @{money(1000 * N, 0)}, or repaired for @{money(1000 * R, 0)} with a @{pct(p)} chance of success. If the repair fails, the owner can buy a rush replacement for @{money(1000 * X, 0)}, or try a rewind for @{money(1000 * W, 0)}. The rewind succeeds with probability @{q}; if it fails, the rush replacement must be bought as well. The expected cost of the best strategy is most nearly:
        choice:
          show: '@{money(1000 * it, 0)}'
          right: {value: T}
          wrong:
            - value: R + (1 - p) * max(E, X)
              why: That takes the costlier branch after a failed repair. The owner is free to choose the cheaper one.
            - value: p * R + (1 - p) * B
              why: That pays for the repair only when it succeeds. It is paid for either way.
            - value: R + (1 - p) * W
              why: That treats the rewind as certain to work, and leaves out the replacement if it fails.
        verify: near(answer, min(N, p * R + (1 - p) * (R + X), p * R + (1 - p) * q * (R + W) + (1 - p) * (1 - q) * (R + W + X)))
        steps:
          - title: Start at the last chance event
            text: |
              Work in thousands of dollars. A rewind is paid for in any case, and fails with probability @{1 - q}.
              $$@{W} + @{1 - q} \times @{X} = @{E}$$
            figures:
              - alt: A decision tree. The first choice is replace for @{N} or repair for @{R}. A failed repair leads to a second choice, rush for @{X} or rewind for @{W}. A failed rewind leads to the rush replacement.
                graph: |
                  digraph {
                    ranksep=0.25; node [shape=plain]
                    a [shape=square, label="", width=0.25]; c [shape=square, label="", width=0.25]
                    b [shape=circle, label="", width=0.25]; d [shape=circle, label="", width=0.25]
                    n [label="Replace @{N}"]; s [label="Works"]; x [label="Rush @{X}"]; t [label="Works"]; y [label="Rush @{X}"]
                    a -> n; a -> b [label=" Repair @{R}"]
                    b -> s [label=" @{p}"]; b -> c [label=" @{round(1 - p, 2)}"]
                    c -> x; c -> d [label=" Rewind @{W}"]
                    d -> t [label=" @{q}"]; d -> y [label=" @{round(1 - q, 2)}"]
                  }
          - title: Make the later decision
            text: |
              After a failed repair, the choice is between @{E} for the rewind and @{X} for the rush replacement. The owner takes the @{E < X ? "rewind" : "rush replacement"}, so that point is worth a cost of @{B}.
          - title: Roll back to the first decision
            text: |
              The repair reaches that point with probability @{1 - p}.
              $$@{R} + @{1 - p} \times @{B} = @{T}$$
              That beats @{N} for replacing now, so the best strategy has an expected cost of @{money(1000 * T, 0)}.
        takeaway: Solve a decision tree from its tips, averaging at chance events and choosing at decisions.
