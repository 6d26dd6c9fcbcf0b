skills:
  - Find a month's credit card interest from its APR
  - Predict what utilization and payment history do to a credit score
  - Split a loan payment into interest and principal
  - Compare loans by their total cost, fees included
  - Turn a short-term fee into an annual rate
  - Plan repayment by the avalanche and snowball methods
lessons:
  - id: cards-and-scores
    title: Credit Cards and Credit Scores
    cards:
      - title: How a card charges interest
        text: |
          A card's **APR**, or annual percentage rate, is its interest rate for a whole year. Pay every statement in full by its due date, and most cards charge no interest on purchases. That is the **grace period**.

          Otherwise, you pay for each day that you owe. Find a year's interest, then take the billing cycle's share of the year. Owing \$1,000 for 30 days at 20% APR costs
          $$\$200 \times \frac{30}{365} \approx \$16.44$$
      - title: The average daily balance
        text: |
          When the balance changes during a cycle, interest is charged on the **average daily balance**. Multiply each balance by the days that it lasted, add, and divide by all the days.

          Owing \$300 for 20 days and \$900 for 10 days gives
          $$\frac{20 \times \$300 + 10 \times \$900}{30} = \$500$$
          The average leans toward the balance that lasted longer. That is why paying earlier in the cycle saves interest.
      - title: What moves a credit score
        text: |
          A **credit score** estimates how likely you are to repay. **Payment history** matters most. Paying at least the minimum by the due date counts as on time. Any later can bring a late fee, and a payment 30 or more days late can be reported and hurt for years.

          Next comes **utilization**, your total card balances divided by your total limits. Owing \$600 on limits of \$4,000 is
          $$\$600 \div \$4{,}000 = 15\%$$
          Lower is generally better. Issuers usually report the balance on the day your statement closes. Checking your own credit has no effect.
    problems:
      - id: score-events
        title: Four events and a credit score
        skill: 2
        prompt: |
          Dana has one credit card and owes \$1,500 on it. Match each separate event to the way that it affects her credit score.
        match:
          - left: She pays her car loan 45 days late
            right: Hurts payment history
            why: A payment that is 30 or more days overdue can be reported as late.
          - left: Her card's limit is cut in half
            right: Worsens utilization
            why: The same \$1,500 now uses twice as large a share of her limit.
          - left: Her card's limit is raised automatically
            right: Improves utilization
            why: The same \$1,500 is a smaller share of a larger limit.
          - left: She looks up her own credit report
            right: Has no effect
            why: Reading her own report is not a request for credit, so scores ignore it.
        steps:
          - title: Find the event about paying on time
            text: |
              Payment history records whether bills were paid when due. At 45 days, the car payment is past the 30-day point at which lenders report it.
          - title: Follow each limit change through the fraction
            text: |
              Utilization is balance divided by limit, and lower is better. Suppose that her limit is \$5,000, so she uses 30%. Halving or doubling it gives
              $$\begin{aligned} \$1{,}500 \div \$2{,}500 &= 60\% \\ \$1{,}500 \div \$10{,}000 &= 15\% \end{aligned}$$
          - title: Ask what the remaining event tells a lender
            text: |
              Looking at her own report changes neither what she owes nor how she has paid, and it is not an application to borrow.
        takeaway: Utilization can change without any spending, because the limit is half of the fraction.
      - id: cycle-interest
        title: Interest for one billing cycle
        skill: 1
        variants:
          - {B: 1800, r: 24, d: 30}
          - {B: 2500, r: 22, d: 31}
          - {B: 1200, r: 27, d: 28}
        let:
          year: B * r / 100
        prompt: |
          Marco carries an average daily balance of @{money(B, 0)} on a card with an APR of @{r}%. How much interest is he charged for a billing cycle of @{d} days? Use a 365-day year, with no compounding within the cycle.
        number:
          answer: year * d / 365
          decimals: 2
          unit: $
          slips:
            - value: year
              why: That is a whole year's interest. The cycle lasts only @{d} days.
            - value: year / 365
              why: That is one day's interest, and he owes the balance for @{d} days.
            - value: year / 12
              why: A twelfth of a year is a fair estimate, but this card counts the actual @{d} days.
        verify: near(answer, sumOf(f(day) = B * (r / 365) / 100, 1, d))
        steps:
          - title: Find what the balance would cost for a year
            text: |
              The A in APR stands for annual, so @{r}% is the price of owing the money for 365 days.
              $$@{r / 100} \times @{money(B, 0)} = @{money(year, 0)}$$
          - title: Take this cycle's share
            text: |
              Every day costs the same, and the cycle has @{d} of them.
              $$@{money(year, 0)} \times \frac{@{d}}{365} \approx @{money(year * d / 365)}$$
          - title: Check against a twelfth of the year
            text: |
              A cycle is about a month, so the charge should be near $@{money(year, 0)} \div 12 \approx @{money(year / 12, 0)}$, and it is.
        takeaway: An APR is a yearly rate, so scale it by the days in the billing cycle.
      - id: three-ways-to-pay
        title: What follows from how a bill is paid
        skill: 2
        kind: chain
        variants:
          - {amount: 35, late: 0, key: interest}
          - {amount: 900, late: 0, key: neither}
          - {amount: 900, late: 40, key: both}
        prompt: |
          Ines's card statement shows \$900 of purchases and a minimum payment of \$35. She has always paid in full before. The card has the usual grace period, and reports payments that are 30 or more days late.

          This time her only payment is \$@{amount}, made @{late > 0 ? "40 days after the due date" : "on the due date"}. What should she expect on her account and her credit report?
        choice:
          pick: key
          options:
            - id: interest
              text: Interest, but no late mark
              why: That is what follows from paying on time but less than the full \$900.
            - id: neither
              text: No interest and no late mark
              why: Escaping interest takes the whole \$900 by the due date, and she did not manage that.
            - id: both
              text: Both interest and a late mark
              why: A late mark needs the minimum to go unpaid for 30 days past the due date. Her payment was on time.
            - id: mark
              text: A late mark, but no interest
              why: Anyone late enough to be reported has also missed the grace period, so interest would be charged.
        verify: 'answer == (late >= 30 ? "both" : (amount < 900 ? "interest" : "neither"))'
        steps:
          - title: Separate the two tests that a payment faces
            text: |
              Avoiding interest takes the **full** \$900 by the due date. Keeping a clean payment history takes only the **minimum** of \$35.
          - title: Apply the test for interest
            text: |
              @{late > 0 ? "Nothing had been paid when the due date passed, so the grace period is lost and interest is charged" : (amount < 900 ? "Most of the statement is still unpaid after the due date, so interest is charged" : "The whole statement is paid by the due date, so the grace period holds and there is no interest")}.
          - title: Apply the test for a late mark
            text: |
              @{late > 0 ? "The minimum went unpaid for more than 30 days, so it is reported as late. Paying in full afterward does not erase that" : "At least the minimum arrived by the due date, so the payment is reported as on time"}.
        takeaway: The minimum payment protects your payment history, but only paying in full avoids interest.
      - id: changing-balance
        title: Interest when the balance changes
        skill: 1
        kind: chain
        variants:
          - {b1: 1600, b2: 600, b3: 800, t1: 20, t2: 25, r: 24}
          - {b1: 1400, b2: 800, b3: 2000, t1: 5, t2: 25, r: 21}
          - {b1: 2000, b2: 600, b3: 800, t1: 5, t2: 20, r: 27}
        let:
          d2: t2 - t1
          d3: 30 - t2
          total: b1 * t1 + b2 * d2 + b3 * d3
          avg: total / 30
          k: r / 100 * 30 / 365
        prompt: |
          The graph shows the balance that Tomas carries on his card through a 30-day cycle, with one payment and one purchase. The card charges an APR of @{r}% on the average daily balance, using a 365-day year. What is the interest for the cycle?
        figures:
          - alt: The balance is @{b1} dollars until @{t1} days have passed, @{b2} dollars from then until @{t2} days, and @{b3} dollars from then until 30 days.
            plot: |
              x 0..30 "Days into the cycle" step=5
              y 0..2400 "Balance ($)" step=400
              line 0,@{b1} @{t1},@{b1} @{t1},@{b2} @{t2},@{b2} @{t2},@{b3} 30,@{b3}
              text @{t1 / 2},@{b1 + 170} "@{b1}"
              text @{(t1 + t2) / 2},@{b2 - 190} "@{b2}"
              text @{(t2 + 30) / 2},@{b3 + 170} "@{b3}"
        number:
          answer: avg * k
          decimals: 2
          unit: $
          slips:
            - value: (b1 + b2 + b3) / 3 * k
              why: That averages the three balances as if each lasted equally long. Weight each one by its days.
            - value: b3 * k
              why: That charges interest on the closing balance, which he owed for only @{d3} of the 30 days.
        verify: 'near(answer, sumOf(f(day) = (day <= t1 ? b1 : (day <= t2 ? b2 : b3)) * r / 36500, 1, 30))'
        steps:
          - title: Weight each balance by how long it lasted
            text: |
              The three flat stretches are @{t1}, @{d2} and @{d3} days wide.
              $$\begin{aligned} @{t1} \times @{money(b1, 0)} &= @{money(b1 * t1, 0)} \\ @{d2} \times @{money(b2, 0)} &= @{money(b2 * d2, 0)} \\ @{d3} \times @{money(b3, 0)} &= @{money(b3 * d3, 0)} \end{aligned}$$
          - title: Find the average daily balance
            text: |
              Those products add up all 30 daily balances, so divide their total by 30.
              $$\frac{@{money(total, 0)}}{30} = @{money(avg, 0)}$$
          - title: Charge the cycle's share of the APR
            text: |
              His interest is the same as if he had owed a steady @{money(avg, 0)} for 30 of the year's 365 days.
              $$@{money(avg, 0)} \times @{r / 100} \times \frac{30}{365} \approx @{money(avg * k)}$$
        takeaway: Card interest depends on how long each balance is owed, not just on how large it is.
      - id: closing-a-card
        title: Closing an unused card
        skill: 2
        kind: chain
        variants:
          - {b1: 900, l1: 2000, b2: 1100, l2: 3000, l3: 5000}
          - {b1: 1500, l1: 2500, b2: 300, l2: 1500, l3: 8000}
          - {b1: 600, l1: 1000, b2: 2400, l2: 5000, l3: 6000}
        let:
          owed: b1 + b2
          before: 100 * owed / (l1 + l2 + l3)
          after: 100 * owed / (l1 + l2)
        prompt: |
          Kofi has these three credit cards. He closes the travel card because he never uses it. What is his overall utilization afterward, and how is the change likely to move his credit score?

          | Card | Balance | Limit |
          |---|--:|--:|
          | Store | @{money(b1, 0)} | @{money(l1, 0)} |
          | Bank | @{money(b2, 0)} | @{money(l2, 0)} |
          | Travel | \$0 | @{money(l3, 0)} |
        choice:
          show: '@{fix(it[1], 0)}%, and his score @{it[2] < 0 ? "falls" : (it[2] > 0 ? "rises" : "holds")}'
          right: {value: '[after, -1]'}
          wrong:
            - value: '[before, 0]'
              why: That still counts the closed card's @{money(l3, 0)} limit, which is no longer available to him.
            - value: '[after, 1]'
              why: The percent is right, but using more of his available credit looks riskier to lenders, not safer.
            - value: '[100 * (b1 / l1 + b2 / l2), -1]'
              why: That adds the two cards' separate percents. Add the balances and the limits first, then divide once.
        verify: near(answer[1] / 100 * sum([l1, l2]), b1 + b2) and answer[2] == sign((b1 + b2) / sum([l1, l2, l3]) - answer[1] / 100)
        steps:
          - title: Find his utilization with all three cards
            text: |
              He owes @{money(owed, 0)} in all. The unused card adds nothing to that, but its limit counts in the total.
              $$\frac{@{money(owed, 0)}}{@{money(l1 + l2 + l3, 0)}} = @{before}\%$$
          - title: Remove the closed card's limit
            text: |
              The debt is unchanged, but it is now measured against @{money(l3, 0)} less credit.
              $$\frac{@{money(owed, 0)}}{@{money(l1 + l2, 0)}} = @{after}\%$$
          - title: Read the change as a lender would
            text: |
              He is now much closer to his limits, which scores treat as a sign of risk. His score is likely to fall.
        takeaway: Closing an unused card removes its limit and so raises utilization on the debt that remains.
      - id: pay-before-closing
        title: Getting ready for a loan application
        skill: 2
        kind: chain
        variants:
          - {b1: 1700, l1: 5000, b2: 400, l2: 3000, more: 350, u: 10}
          - {b1: 2600, l1: 6000, b2: 900, l2: 4000, more: 300, u: 20}
          - {b1: 1300, l1: 4000, b2: 250, l2: 2000, more: 280, u: 15}
        let:
          cap: (l1 + l2) * u / 100
          owed: b1 + b2 + more
        prompt: |
          Sofia owes @{money(b1, 0)} on a card with a limit of @{money(l1, 0)}, and @{money(b2, 0)} on a card with a limit of @{money(l2, 0)}. Both report their balances next week, and she will charge @{money(more, 0)} more before then.

          What is the least that she must pay before they report, for her overall utilization to be no more than @{u}%? Ignore interest.
        number:
          answer: owed - cap
          unit: $
          slips:
            - value: b1 + b2 - cap
              why: That reaches the target today, but the @{money(more, 0)} of new charges would push her back over it.
            - value: cap
              why: That is the balance she may leave on the cards, not the amount to pay off.
            - value: owed * (1 - u / 100)
              why: That leaves @{u}% of her debt unpaid. Utilization is a percent of her limits.
        verify: near((sum([b1, b2, more]) - answer) / sum([l1, l2]), u / 100)
        steps:
          - title: Turn the target into dollars
            text: |
              Overall utilization is measured against both limits together, which total @{money(l1 + l2, 0)}.
              $$@{fix(u / 100, 2)} \times @{money(l1 + l2, 0)} = @{money(cap, 0)}$$
          - title: Find what would be reported with no payment
            text: |
              The reports show what she owes on that day, new charges included.
              $$\begin{aligned} &@{money(b1, 0)} + @{money(b2, 0)} + @{money(more, 0)} \\ &= @{money(owed, 0)} \end{aligned}$$
          - title: Pay off the excess
            text: |
              Everything above @{money(cap, 0)} has to go before the reporting day. Paying it later would not change this report.
              $$@{money(owed, 0)} - @{money(cap, 0)} = @{money(owed - cap, 0)}$$
        takeaway: Utilization is a snapshot of the day your balances are reported, so pay down before that day.
  - id: installment-loans
    title: What a Loan Really Costs
    cards:
      - title: Interest is paid first
        text: |
          Each payment on a loan does two jobs. It first pays the month's interest, which is the balance times a twelfth of the yearly rate. The rest repays **principal**, the amount still owed.

          On \$5,000 at 12% a year, the monthly rate is 1%, so the interest is \$50. A payment of \$200 repays
          $$\$200 - \$50 = \$150$$
          The balance falls to \$4,850. Next month's interest is only \$48.50, so a little more of the same payment goes to principal.
        figures:
          - alt: Three equal 200 dollar payments on this loan. Interest is 50 dollars of the 1st payment, about 29 dollars of the 14th and about 4 dollars of the 28th. The rest of each is principal.
            plot: |
              categories "1st" "14th" "28th" title="Payment"
              y 0..200 "Dollars" step=50
              axes stacked height=130
              bars 50 29.3 3.8 "Interest"
              bars 150 170.7 196.2 "Principal"
      - title: The cost of borrowing
        text: |
          A loan's **cost** is everything that you pay, fees included, minus the cash that you received. Borrow \$2,000, pay a \$50 fee and make 24 payments of \$95, and the cost is
          $$\begin{aligned} &24 \times \$95 + \$50 - \$2{,}000 \\ &= \$330 \end{aligned}$$
          A smaller monthly payment often just means more payments, so compare totals.

          Some lenders take their fee out of the loan. With a 5% fee, a \$2,000 loan hands you only 95% of it, or \$1,900, yet you repay all \$2,000 with interest.
    problems:
      - id: first-payment
        title: Where a first payment goes
        skill: 3
        variants:
          - {B: 18000, r: 6, pay: 348}
          - {B: 12000, r: 9, pay: 299}
          - {B: 24000, r: 7, pay: 475}
        let:
          owed: B * r / 1200
        prompt: |
          A car loan of @{money(B, 0)} charges @{r}% a year, figured monthly on the balance. The payment is \$@{pay} a month. How much of the first payment goes to principal?
        number:
          answer: pay - owed
          unit: $
          slips:
            - value: owed
              why: That is the interest part. Principal is what remains of the payment after it.
            - value: pay * (1 - r / 100)
              why: That takes @{r}% of the payment as interest. Interest is charged on the balance owed.
        verify: near(B * (1 + r / 1200) - pay, B - answer)
        steps:
          - title: Find what the balance costs over a year
            text: |
              Nothing has been repaid yet, so interest is running on the whole loan.
              $$@{r / 100} \times @{money(B, 0)} = @{money(12 * owed, 0)}$$
          - title: Cut that down to one month
            text: |
              The first payment settles only the first month's interest.
              $$@{money(12 * owed, 0)} \div 12 = @{money(owed, 0)}$$
          - title: See what is left of the payment
            text: |
              The lender takes the interest first, and only the remainder lowers the debt.
              $$\$@{pay} - @{money(owed, 0)} = @{money(pay - owed, 0)}$$
        takeaway: Interest comes from the balance, and principal is whatever the payment has left after it.
      - id: cost-of-loan
        title: The price of borrowing
        skill: 4
        variants:
          - {L: 5000, n: 36, pay: 166, fee: 150}
          - {L: 8000, n: 48, pay: 203, fee: 240}
          - {L: 3000, n: 24, pay: 145, fee: 90}
        let:
          out: n * pay + fee
        prompt: |
          Hana borrows @{money(L, 0)} and receives all of it. She pays a separate fee of \$@{fee}, then makes @{n} monthly payments of \$@{pay}. What do the interest and the fee cost her in total?
        number:
          answer: out - L
          unit: $
          slips:
            - value: out
              why: That is everything she pays, but @{money(L, 0)} of it only returns the money she was lent.
            - value: n * pay - L
              why: That is the interest alone, without the \$@{fee} fee.
        verify: near(iterate(f(cash) = cash - pay, L - fee, n), -answer)
        steps:
          - title: Add up the monthly payments
            text: |
              They hold all the principal and all the interest, so the rate is not needed.
              $$@{n} \times \$@{pay} = @{money(n * pay, 0)}$$
          - title: Include the fee
            text: |
              It was paid separately, so it is not inside those payments.
              $$@{money(n * pay, 0)} + \$@{fee} = @{money(out, 0)}$$
          - title: Take away the money that she received
            text: |
              Giving back the loan itself is not a cost. Only the excess is.
              $$@{money(out, 0)} - @{money(L, 0)} = @{money(out - L, 0)}$$
        takeaway: A loan costs all the money that goes out minus the money that came in.
      - id: rank-loan-offers
        title: Three offers for one loan
        skill: 4
        variants:
          - {L: 6000, n1: 36, p1: 194, f1: 0, n2: 24, p2: 274, f2: 480, n3: 60, p3: 125, f3: 100}
          - {L: 10000, n1: 48, p1: 249, f1: 0, n2: 36, p2: 313, f2: 800, n3: 72, p3: 180, f3: 150}
        prompt: |
          Three lenders each offer to hand you @{money(L, 0)}. Any fee is paid separately. Order the offers by the total dollars that you would pay, **least first**.

          | Lender | Monthly | Months | Fee |
          |---|--:|--:|--:|
          | Ash | \$@{p3} | @{n3} | \$@{f3} |
          | Birch | \$@{p1} | @{n1} | \$@{f1} |
          | Cedar | \$@{p2} | @{n2} | \$@{f2} |
        order:
          - text: Birch
            why: With no fee, its total is just its payments of @{money(n1 * p1, 0)}.
          - text: Cedar
            why: Its payments add to less than Birch's, but its fee lifts the total to @{money(n2 * p2 + f2, 0)}.
          - text: Ash
            why: The smallest payment runs for @{n3} months and, with the fee, totals @{money(n3 * p3 + f3, 0)}.
        verify: paid(n, p, fee) = iterate(f(s) = s + p, fee, n); paid(n1, p1, f1) < paid(n2, p2, f2) and paid(n2, p2, f2) < paid(n3, p3, f3)
        steps:
          - title: Total each lender's payments
            text: |
              The loans last for different times, so the monthly amounts alone settle nothing. For Ash, Birch and Cedar in turn,
              $$\begin{aligned} @{n3} \times \$@{p3} &= @{money(n3 * p3, 0)} \\ @{n1} \times \$@{p1} &= @{money(n1 * p1, 0)} \\ @{n2} \times \$@{p2} &= @{money(n2 * p2, 0)} \end{aligned}$$
          - title: Add the fees
            text: |
              Birch has none. Ash and Cedar come to
              $$\begin{aligned} @{money(n3 * p3, 0)} + \$@{f3} &= @{money(n3 * p3 + f3, 0)} \\ @{money(n2 * p2, 0)} + \$@{f2} &= @{money(n2 * p2 + f2, 0)} \end{aligned}$$
          - title: Rank the totals
            text: |
              Cedar looked cheapest until its fee put it @{money(n2 * p2 + f2 - n1 * p1, 0)} above Birch. Ash, the easiest on a monthly budget, costs the most.
        takeaway: Neither the lowest payment nor the shortest term is sure to be cheapest once fees are counted.
      - id: extra-principal
        title: The balance after an extra payment
        skill: 3
        kind: chain
        variants:
          - {B: 8000, r: 12, pay: 280, extra: 1000}
          - {B: 20000, r: 6, pay: 400, extra: 1500}
          - {B: 6000, r: 18, pay: 290, extra: 800}
        let:
          m: r / 1200
          i1: B * m
          B1: B + i1 - pay - extra
          i2: B1 * m
          B2: B1 + i2 - pay
        prompt: |
          Felix owes @{money(B, 0)} on a loan at @{r}% a year, figured monthly on the balance. At the end of the first month, he makes his usual \$@{pay} payment plus an extra @{money(extra, 0)} toward principal. At the end of the second, he pays just \$@{pay}. What does he owe then?
        number:
          answer: B2
          decimals: 2
          unit: $
          slips:
            - value: B - 2 * pay - extra
              why: That takes every dollar paid off the balance, but part of each usual payment is interest.
            - value: B1 + i1 - pay
              why: That charges @{money(i1, 0)} of interest in both months. The second month's is figured on the lower balance.
            - value: B2 + extra * m
              why: That charges a second month of interest on the extra @{money(extra, 0)}, which he had already repaid.
        verify: 'near(answer, iterate(f(bal, k) = bal * (1 + r / 1200) - pay - (k == 1 ? extra : 0), B, 2))'
        steps:
          - title: Split the first usual payment
            text: |
              The monthly rate is $@{r}\% \div 12 = @{r / 12}\%$, so the first month's interest is
              $$@{m} \times @{money(B, 0)} = @{money(i1, 0)}$$
              That leaves @{money(pay - i1, 0)} of the payment for principal.
          - title: Find the balance after one month
            text: |
              The interest is already covered, so all of the extra @{money(extra, 0)} joins that @{money(pay - i1, 0)}.
              $$@{money(B, 0)} - @{money(pay - i1 + extra, 0)} = @{money(B1, 0)}$$
          - title: Split the second payment
            text: |
              Interest now runs on the smaller balance.
              $$@{m} \times @{money(B1, 0)} = @{money(i2)}$$
              So this payment repays $\$@{pay} - @{money(i2)} = @{money(pay - i2)}$, more than the first did.
          - title: Lower the balance again
            text: |
              Only that principal comes off the @{money(B1, 0)}.
              $$\begin{aligned} &@{money(B1, 0)} - @{money(pay - i2)} \\ &= @{money(B2)} \end{aligned}$$
        takeaway: An extra payment lowers every later month's interest, so each later payment repays more.
      - id: rate-from-statement
        title: Reading a rate from two statements
        skill: 3
        kind: chain
        variants:
          - {B0: 9600, B1: 9372, pay: 300}
          - {B0: 15000, B1: 14680, pay: 420}
          - {B0: 4800, B1: 4650, pay: 210}
        let:
          drop: B0 - B1
          owed: pay - drop
        prompt: |
          Last month, Carmen's loan balance was @{money(B0, 0)}. After one monthly payment of \$@{pay}, it is @{money(B1, 0)}. There are no fees, and each month's interest is a twelfth of the yearly rate times the starting balance. What is the yearly rate?
        number:
          answer: 1200 * owed / B0
          unit: '%'
          slips:
            - value: 100 * owed / B0
              why: That is the rate for one month. A year has twelve of them.
            - value: 1200 * drop / B0
              why: That treats the @{money(drop, 0)} drop in the balance as interest, but that part is principal.
            - value: 1200 * pay / B0
              why: That treats her whole payment as interest. If it were, the balance would not have fallen.
        verify: near(B0 * (1 + answer / 1200) - pay, B1)
        steps:
          - title: Find how much of the payment was principal
            text: |
              Principal is the only part of a payment that lowers the balance.
              $$@{money(B0, 0)} - @{money(B1, 0)} = @{money(drop, 0)}$$
          - title: Account for the rest of the payment
            text: |
              With no fees, whatever did not repay principal must have been interest.
              $$\$@{pay} - @{money(drop, 0)} = @{money(owed, 0)}$$
          - title: Turn that interest into a yearly rate
            text: |
              It was the price of owing @{money(B0, 0)} for one month, and a year at that price costs 12 times as much.
              $$\frac{12 \times @{money(owed, 0)}}{@{money(B0, 0)}} = @{12 * owed / B0} = @{1200 * owed / B0}\%$$
        takeaway: The gap between what you paid and how far the balance fell is the interest.
      - id: fee-from-proceeds
        title: A fee taken out of the loan
        skill: 4
        kind: chain
        variants:
          - {need: 7600, f: 5, per: 32, n: 36}
          - {need: 4800, f: 4, per: 46, n: 24}
          - {need: 11280, f: 6, per: 25, n: 48}
        let:
          L: need * 100 / (100 - f)
          pay: L / 1000 * per
        prompt: |
          Idris needs exactly @{money(need, 0)} in cash. His lender keeps @{f}% of any loan as a fee and hands over the rest. The loan is repaid in @{n} monthly payments, each \$@{per} for every \$1,000 of the full loan. How much more will he pay back than the cash that he receives?
        number:
          answer: n * pay - need
          unit: $
          slips:
            - value: n * pay - L
              why: That is only the interest. He also repays the @{money(L - need, 0)} fee, which he never received.
            - value: n * per * need / 1000 - need
              why: That borrows only @{money(need, 0)}, which would leave him short once the fee is kept back.
            - value: n * per * need * (1 + f / 100) / 1000 - need
              why: That adds @{f}% of the cash he needs, but the fee is @{f}% of the larger amount that he borrows.
        verify: loan = (answer + need) / n / per * 1000; near(loan - loan * f / 100, need)
        steps:
          - title: Find how much he has to borrow
            text: |
              He receives only @{100 - f}% of the loan, and that share must come to @{money(need, 0)}.
              $$\frac{@{money(need, 0)}}{@{(100 - f) / 100}} = @{money(L, 0)}$$
          - title: Total the payments on that loan
            text: |
              The loan is @{L / 1000} thousands, so each payment is $@{L / 1000} \times \$@{per} = \$@{pay}$.
              $$@{n} \times \$@{pay} = @{money(n * pay, 0)}$$
          - title: Compare with the cash in his hand
            text: |
              The fee is repaid inside those payments, so this one difference holds both the fee and the interest.
              $$@{money(n * pay, 0)} - @{money(need, 0)} = @{money(n * pay - need, 0)}$$
        takeaway: When a fee comes out of a loan, you must borrow more than you need and pay interest on the fee too.
  - id: getting-out-of-debt
    title: Costly Debt and the Way Out
    cards:
      - title: A small fee can be a huge rate
        text: |
          A payday loan quotes a fee, and a card's cash advance charges one on top of its interest. To compare a fee with other debt, divide it by the amount borrowed, then multiply by the number of such periods in a year. An APR leaves out compounding.

          Paying \$10 to borrow \$200 for 10 days is 5% for the period.
          $$5\% \times \frac{365}{10} = 182.5\%$$
          If you cannot repay, a lender may offer a **rollover**: you pay the fee to get another period. The debt does not shrink, and a new fee comes due.
      - title: Avalanche and snowball
        text: |
          With several debts, pay the minimum on every one, and send all your extra money to a single target.

          - The **avalanche** targets the highest rate first. It costs the least interest.
          - The **snowball** targets the smallest balance first. It gives the quickest win.

          Suppose that you owe \$400 at 8% and \$3,000 at 22%. The snowball starts with the \$400, while the avalanche starts with the \$3,000.
      - title: Keep the total payment the same
        text: |
          Both methods gather speed because you never lower your total payment. When one debt is gone, everything that you were paying on it moves to the next target.

          Say that you have \$70 extra, and two debts with minimums of \$30 and \$90. The first target gets $\$30 + \$70 = \$100$ a month. Once it is cleared, the second gets
          $$\$90 + \$100 = \$190$$
          Its minimum payments have been shrinking it all along.
    problems:
      - id: payday-apr
        title: The annual rate of a payday loan
        skill: 5
        variants:
          - {L: 400, fee: 60, d: 14}
          - {L: 250, fee: 45, d: 21}
          - {L: 500, fee: 60, d: 16}
        let:
          p: 100 * fee / L
        prompt: |
          A lender gives you \$@{L} today, and you repay \$@{L + fee} in @{d} days. What is the APR, to the nearest whole percent? Use a 365-day year, with no compounding.
        number:
          answer: p * 365 / d
          decimals: 0
          unit: '%'
          slips:
            - value: p
              why: That is the cost for just @{d} days. An APR stretches it over a year.
            - value: 100 * fee / (L + fee) * 365 / d
              why: That divides the fee by the amount repaid. A rate is measured against the \$@{L} borrowed.
            - value: 12 * p
              why: That treats the loan as lasting a month, but it lasts only @{d} days.
        verify: near(iterate(f(owed) = owed + L * answer / 36500, L, d), L + fee)
        steps:
          - title: Express the fee as a share of the loan
            text: |
              You repay \$@{fee} more than you received, which is the price of using \$@{L}.
              $$\frac{\$@{fee}}{\$@{L}} = @{p}\%$$
          - title: Count such periods in a year
            text: |
              That @{p}% buys only @{d} days.
              $$\frac{365}{@{d}} \approx @{fix(365 / d, 2)}$$
          - title: Stretch the cost over the year
            text: |
              Keeping the money for a year would mean paying the fee that many times.
              $$@{p}\% \times @{fix(365 / d, 2)} \approx @{fix(p * 365 / d, 0)}\%$$
        takeaway: The shorter the loan, the higher the annual rate hidden in the same fee.
      - id: first-target
        title: Where the extra money goes
        skill: 6
        variants:
          - {method: avalanche, key: card}
          - {method: snowball, key: dentist}
        prompt: |
          Tara pays the minimum on each of these debts and has \$150 a month to spare. She follows the **@{method}** method. Where should the \$150 go this month?

          | Debt | Balance | APR |
          |---|--:|--:|
          | Student loan | \$21,000 | 6% |
          | Credit card | \$3,400 | 23% |
          | Dentist's plan | \$700 | 9% |
        choice:
          pick: key
          options:
            - id: card
              text: All to the credit card
              why: The card has the highest rate, which makes it the avalanche's target. The snowball goes by balance.
            - id: dentist
              text: All to the dentist's plan
              why: That is the smallest balance, which makes it the snowball's target. The avalanche goes by rate.
            - id: student
              text: All to the student loan
              why: It is the largest debt and charges the most dollars of interest, but neither method ranks by those.
            - id: split
              text: Equally to all three
              why: Both methods send all the extra money to one debt at a time.
        unverified: The key follows from the method's definition, with nothing to calculate.
        steps:
          - title: Decide which column the method reads
            text: |
              @{key == "card" ? "The avalanche aims to pay the least interest, so it looks only at the rates" : "The snowball aims to clear a whole debt as soon as possible, so it looks only at the balances"}.
          - title: Pick the target from that column
            text: |
              @{key == "card" ? "The credit card has the highest rate. A dollar repaid there saves 23 cents a year, against 9 or 6 cents elsewhere" : "The debt to the dentist is by far the smallest. With the extra money, it will be gone within five months"}.
          - title: Decide how much of the extra it gets
            text: |
              The minimums already keep her other debts in good standing, so the whole \$150 goes to the target.
        takeaway: The avalanche ranks debts by rate and the snowball by balance, and both attack one at a time.
      - id: rollovers
        title: A payday loan that is rolled over
        skill: 5
        variants:
          - {L: 300, per: 15, k: 4}
          - {L: 500, per: 16, k: 3}
          - {L: 400, per: 18, k: 5}
        let:
          fee: L / 100 * per
        prompt: |
          Joel borrows \$@{L} for two weeks, with a fee of \$@{per} per \$100 due at the end. On each of the first @{k} due dates, he pays only the fee and rolls the loan over for two more weeks on the same terms. On the next due date, he pays all that he owes. How much has he paid in total?
        choice:
          show: '@{money(it, 0)}'
          right: {value: L + (k + 1) * fee}
          wrong:
            - value: L + k * fee
              why: That counts the @{k} rollovers but misses the fee for the last two weeks.
            - value: L + fee
              why: That treats the earlier payments as installments. They bought time and repaid nothing.
            - value: L + (k + 1) * per
              why: That charges \$@{per} a period, but the fee is \$@{per} for each \$100 borrowed.
        verify: due = L * (1 + per / 100); near(answer, iterate(f(paid) = paid + due - L, 0, k) + due)
        steps:
          - title: Find the fee for one period
            text: |
              The loan is @{L / 100} hundreds, so two weeks cost $@{L / 100} \times \$@{per} = \$@{fee}$.
          - title: Count the periods that he pays for
            text: |
              The original two weeks and the @{k} rollovers make @{k + 1} periods, each with its own fee.
              $$@{k + 1} \times \$@{fee} = \$@{(k + 1) * fee}$$
          - title: Add the loan itself
            text: |
              None of the fees reduced the debt, so the whole \$@{L} is still due at the end.
              $$\$@{(k + 1) * fee} + \$@{L} = \$@{L + (k + 1) * fee}$$
              In @{2 * (k + 1)} weeks, fees have cost him @{(k + 1) * per}% of what he borrowed.
        takeaway: A rollover fee buys time only, and leaves the whole debt in place.
      - id: avalanche-mixed-rates
        title: Ranking debts that quote their costs differently
        skill: 6
        kind: chain
        variants:
          - {wk: 2, adv: 200, mo: 15, pawn: 500, apr: 27, st: 2}
          - {wk: 6, adv: 400, mo: 12, pawn: 300, apr: 22, st: 1.5}
        let:
          a: 5200 * wk / adv
          p: 1200 * mo / pawn
        prompt: |
          Mina has four debts, and each one's charge shrinks in proportion as she repays it. Put them in the order in which the **avalanche** method targets them. A year has 52 weeks.

          | Debt | Owed | Charge |
          |---|--:|---|
          | Credit card | \$4,000 | @{apr}% APR |
          | Pawn loan | \$@{pawn} | \$@{mo} a month |
          | Store plan | \$350 | @{st}% a month |
          | App loan | \$@{adv} | \$@{wk} a week |
        order:
          - text: App loan
            why: Its small weekly charge is an APR of @{a}%, the highest of the four.
          - text: Pawn loan
            why: At @{p}% a year, it is the costliest debt once the app loan is gone.
          - text: Credit card
            why: It charges the most dollars, but its rate of @{apr}% is only the third highest.
          - text: Store plan
            why: Its monthly rate comes to @{12 * st}% a year, which is below the card's.
        verify: sumOf(f(k) = wk, 1, 52) / adv > sumOf(g(k) = mo, 1, 12) / pawn and mo > pawn * apr / 1200 and apr / 12 > st
        steps:
          - title: Turn the dollar charges into rates
            text: |
              The avalanche ranks by the cost of each dollar owed. The app's weekly charge and the pawn loan's monthly one are
              $$\begin{aligned} \$@{wk} \div \$@{adv} &= @{100 * wk / adv}\% \\ \$@{mo} \div \$@{pawn} &= @{100 * mo / pawn}\% \end{aligned}$$
          - title: Put every rate on a yearly scale
            text: |
              The card's rate is yearly already. For the app loan, the pawn loan and the store plan,
              $$\begin{aligned} 52 \times @{100 * wk / adv}\% &= @{a}\% \\ 12 \times @{100 * mo / pawn}\% &= @{p}\% \\ 12 \times @{st}\% &= @{12 * st}\% \end{aligned}$$
          - title: Go from the highest rate down
            text: |
              The order is @{a}%, @{p}%, @{apr}% and @{12 * st}%. How much is owed on each plays no further part.
        takeaway: Convert every charge to an annual rate before deciding which debt is the most expensive.
      - id: cash-advance-rate
        title: The full rate on a cash advance
        skill: 5
        kind: chain
        variants:
          - {L: 100, least: 10, f: 5, r: 30, d: 20}
          - {L: 600, least: 10, f: 4, r: 28, d: 25}
          - {L: 200, least: 12, f: 3, r: 27, d: 15}
        let:
          fee: max(least, L * f / 100)
          share: 100 * fee / L
          yearly: share * 365 / d
        prompt: |
          A card charges @{f}% of a cash advance or \$@{least}, whichever is **greater**. It also charges simple interest of @{r}% a year on the cash from the first day. Lou takes out \$@{L} and repays everything after @{d} days.

          What annual rate do the fee and the interest come to together? Use a 365-day year, with no compounding.
        number:
          answer: yearly + r
          decimals: 1
          unit: '%'
          slips:
            - value: share + r
              why: That adds the fee's @{share}% as if it covered a year, but it bought only @{d} days.
            - value: yearly
              why: That is the fee alone as an annual rate. The @{r}% interest comes on top.
            - value: 100 * min(least, L * f / 100) / L * 365 / d + r
              why: That uses the smaller of the two fees. The card charges the greater, \$@{fee}.
        verify: 'near(L * answer / 100 * d / 365, iterate(next(cost) = cost + L * r / 36500, (L * f > 100 * least ? L * f / 100 : least), d))'
        steps:
          - title: Find which fee applies
            text: |
              The percent fee would be $@{f / 100} \times \$@{L} = \$@{L * f / 100}$. The greater of that and \$@{least} is \$@{fee}.
          - title: Turn the fee into an annual rate
            text: |
              It is @{share}% of the \$@{L}, paid for only @{d} days of borrowing.
              $$@{share}\% \times \frac{365}{@{d}} = @{fix(yearly, 1)}\%$$
          - title: Add the interest rate
            text: |
              The @{r}% is yearly already, so it needs no scaling. Both rates are measured on the same \$@{L}, so they add.
              $$@{fix(yearly, 1)}\% + @{r}\% = @{fix(yearly + r, 1)}\%$$
        takeaway: On a short loan, a one-time fee can outweigh the quoted interest rate.
      - id: snowball-timeline
        title: When the second debt disappears
        skill: 6
        kind: chain
        variants:
          - {A: 600, mA: 50, B: 2100, mB: 100, C: 6000, mC: 200, total: 500}
          - {A: 800, mA: 80, B: 1840, mB: 60, C: 7000, mC: 180, total: 400}
          - {A: 500, mA: 25, B: 1500, mB: 75, C: 5000, mC: 150, total: 350}
        let:
          extra: total - mA - mB - mC
          n1: A / (mA + extra)
          left: B - n1 * mB
          roll: mB + mA + extra
          n2: left / roll
        prompt: |
          Owen pays \$@{total} a month in all toward these interest-free debts, using the **snowball** method. The last column shows each monthly minimum. How many months from now will the hospital bill be paid off?

          | Debt | Balance | Minimum |
          |---|--:|--:|
          | Hospital | @{money(B, 0)} | \$@{mB} |
          | Family loan | @{money(C, 0)} | \$@{mC} |
          | Phone | @{money(A, 0)} | \$@{mA} |
        number:
          answer: n1 + n2
          unit: months
          slips:
            - value: n1 + ceil(left / (mB + extra))
              why: That passes on only the \$@{extra} extra. The phone's \$@{mA} minimum is freed as well.
            - value: n1 + ceil(B / roll)
              why: That starts the hospital bill at its full balance, but he paid its minimum for @{n1} months while clearing the phone.
            - value: n2
              why: That counts only the months after the phone is paid off.
        verify: 'step(s) = [max(0, s[1] - (total - mB - mC)), s[2] - (total - mC - min(s[1], total - mB - mC))]; after = iterate(step, [A, B], answer); before = iterate(step, [A, B], answer - 1); after[2] <= 0 and before[2] > 0'
        steps:
          - title: Find the money left after the minimums
            text: |
              The three minimums take \$@{mA + mB + mC}, so $\$@{total} - \$@{mA + mB + mC} = \$@{extra}$ is free for the smallest debt, the phone.
          - title: Time the first payoff
            text: |
              The phone gets its own minimum and all the extra.
              $$\frac{\$@{A}}{\$@{mA} + \$@{extra}} = @{n1}\ \text{months}$$
          - title: Bring the hospital bill up to that date
            text: |
              It has been getting its minimum all the while.
              $$@{money(B, 0)} - @{n1} \times \$@{mB} = @{money(left, 0)}$$
          - title: Roll the freed payment onto it
            text: |
              It is now the smallest debt, so the phone's whole \$@{mA + extra} joins its \$@{mB}.
              $$\frac{@{money(left, 0)}}{\$@{roll}} = @{n2}\ \text{months}$$
              From today, that makes $@{n1} + @{n2} = @{n1 + n2}$ months.
        takeaway: Each cleared debt hands its whole payment to the next, so the payoff speeds up.
