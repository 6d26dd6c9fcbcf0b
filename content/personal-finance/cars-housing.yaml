skills:
  - Find what a car costs per year, depreciation included
  - Compare leasing a car with buying it
  - Find an affordable housing payment from a debt-to-income limit
  - Work out a mortgage's upfront cash and monthly payment
  - Compare the costs of renting and owning
  - Find when a refinance breaks even
lessons:
  - id: cost-of-a-car
    title: What a Car Costs
    cards:
      - title: The cost that sends no bill
        text: |
          Fuel, insurance and repairs are easy to see. A car's biggest cost is often **depreciation**, the value that it loses while you own it.

          Buy a car for \$20,000 and sell it five years later for \$9,000. Each year, on average, it lost
          $$\frac{\$20{,}000 - \$9{,}000}{5} = \$2{,}200$$
          Add a year's running costs to get the full yearly cost. For fuel, divide the miles by the miles per gallon (mpg) to get gallons, then multiply by the price.
      - title: Value falls fastest at first
        text: |
          A car tends to lose a percent of its **current** value each year. Losing 10% means keeping 90%, so after two years a \$20,000 car is worth
          $$\$20{,}000 \times 0.90^2 = \$16{,}200$$
          The first year cost \$2,000 and the second only \$1,800. The same percent of a smaller value is fewer dollars, which is why an older car loses less each year.
      - title: Lease or buy
        text: |
          A **lease** rents a car for a few years. You pay an amount at signing, monthly payments, and a charge for any miles beyond an allowance. Then you hand the car back.

          A buyer usually pays more each month, but ends with **equity**: the car's value minus any loan still owed. So compare **net cost** over the same years, meaning all that you paid minus your equity at the end.

          If you have paid \$19,000, and owe \$5,000 on a car worth \$13,000, your equity is \$8,000.
          $$\$19{,}000 - \$8{,}000 = \$11{,}000$$
    problems:
      - id: lease-total
        title: The full cost of a lease
        skill: 2
        variants:
          - {down: 2500, pay: 320, allow: 10000, drive: 13000, c: 25}
          - {down: 1800, pay: 380, allow: 12000, drive: 14000, c: 20}
          - {down: 3000, pay: 290, allow: 10000, drive: 15000, c: 15}
        let:
          base: down + 36 * pay
          over: 3 * (drive - allow)
          fee: over * c / 100
        prompt: |
          A three-year lease costs @{money(down, 0)} at signing, plus 36 monthly payments of \$@{pay}. It allows @{commas(allow)} miles a year and charges @{c} cents for each mile beyond that. Pia drives @{commas(drive)} miles a year. What will she pay the leasing company in all?
        number:
          answer: base + fee
          unit: $
          slips:
            - value: base
              why: That leaves out the charge for driving past the mileage allowance.
            - value: base + fee / 3
              why: That counts one year of extra miles, but she runs over in all three.
            - value: 36 * pay + fee
              why: That leaves out the @{money(down, 0)} paid at signing, which she does not get back.
        verify: near(answer, iterate(f(paid) = paid + pay + (drive - allow) / 12 * c / 100, down, 36))
        steps:
          - title: Add the amounts fixed by the contract
            text: |
              These are due however little she drives.
              $$\begin{aligned} &@{money(down, 0)} + 36 \times \$@{pay} \\ &= @{money(base, 0)} \end{aligned}$$
          - title: Price the extra miles
            text: |
              She runs @{commas(drive - allow)} miles over each year, which is @{commas(over)} miles in three years.
              $$@{commas(over)} \times @{money(c / 100)} = @{money(fee, 0)}$$
          - title: Combine the two
            text: |
              The mileage bill arrives when she returns the car, and she has no car to sell against it.
              $$@{money(base, 0)} + @{money(fee, 0)} = @{money(base + fee, 0)}$$
        takeaway: Price a lease with the miles that you really drive, not just its advertised payment.
      - id: yearly-car-cost
        title: A year of owning a car
        skill: 1
        kind: chain
        variants:
          - {P: 26000, S: 12000, n: 5, miles: 12000, mpg: 30, gas: 3.50, other: 2300}
          - {P: 18000, S: 9000, n: 4, miles: 10000, mpg: 25, gas: 3.20, other: 2100}
          - {P: 34000, S: 13000, n: 6, miles: 14000, mpg: 28, gas: 3.60, other: 2600}
        let:
          dep: (P - S) / n
          fuel: miles / mpg * gas
        prompt: |
          Grant pays @{money(P, 0)} in cash for a car and will sell it after @{n} years for @{money(S, 0)}. He drives @{commas(miles)} miles a year at @{mpg} miles per gallon, and gas costs @{money(gas)} a gallon. Insurance, registration and repairs total @{money(other, 0)} a year. What is the car's average cost per year, depreciation included?
        number:
          answer: dep + fuel + other
          unit: $
          slips:
            - value: fuel + other
              why: That counts only the running costs. The car also loses @{money(dep, 0)} of value a year.
            - value: P / n + fuel + other
              why: That spreads the whole price over the years, but he gets @{money(S, 0)} of it back when he sells.
            - value: P - S + fuel + other
              why: That charges all @{n} years of depreciation to a single year.
        verify: near(iterate(f(spent) = spent + other + miles * (gas / mpg), P, n) - S, n * answer)
        steps:
          - title: Spread the lost value over the years
            text: |
              The purchase costs him only the part of the price that he does not get back.
              $$\frac{@{money(P, 0)} - @{money(S, 0)}}{@{n}} = @{money(dep, 0)}$$
          - title: Find a year's fuel bill
            text: |
              Each gallon covers @{mpg} miles, so he burns $@{commas(miles)} \div @{mpg} = @{miles / mpg}$ gallons.
              $$@{miles / mpg} \times @{money(gas)} = @{money(fuel, 0)}$$
          - title: Add the three yearly amounts
            text: |
              Depreciation, fuel and the other bills now all cover one year.
              $$\begin{aligned} &@{money(dep, 0)} + @{money(fuel, 0)} + @{money(other, 0)} \\ &= @{money(dep + fuel + other, 0)} \end{aligned}$$
        takeaway: A car's yearly cost is its running costs plus the value that it loses.
      - id: third-year-loss
        title: Depreciation in a later year
        skill: 1
        variants:
          - {P: 30000, a: 20, b: 15}
          - {P: 40000, a: 25, b: 10}
          - {P: 25000, a: 20, b: 12}
        let:
          v1: P * (100 - a) / 100
          v2: v1 * (100 - b) / 100
          loss: v2 * b / 100
        prompt: |
          A new car costs @{money(P, 0)}. It loses @{a}% of its value in the first year. In each later year, it loses @{b}% of the value that it had at the start of that year. How much value does it lose **during the third year**?
        choice:
          show: '@{money(it, 0)}'
          right: {value: loss}
          wrong:
            - value: P * b / 100
              why: That takes @{b}% of the new price, but the car starts its third year worth only @{money(v2, 0)}.
            - value: v1 * b / 100
              why: That is the second year's loss. The third year starts from a lower value.
            - value: P - v2 + loss
              why: That is the loss over all three years together.
        verify: 'worth(n) = iterate(f(v, k) = v - v * (k == 1 ? a : b) / 100, P, n); near(answer, worth(2) - worth(3))'
        steps:
          - title: Find the value after the first year
            text: |
              Losing @{a}% leaves @{100 - a}% of the price.
              $$@{fix(1 - a / 100, 2)} \times @{money(P, 0)} = @{money(v1, 0)}$$
          - title: Carry it through the second year
            text: |
              The car keeps @{100 - b}% of that lower value, not of the new price.
              $$@{fix(1 - b / 100, 2)} \times @{money(v1, 0)} = @{money(v2, 0)}$$
          - title: Take the third year's share
            text: |
              The question asks for the loss in that year, so this time use the @{b}% that goes.
              $$@{fix(b / 100, 2)} \times @{money(v2, 0)} = @{money(loss, 0)}$$
        takeaway: A steady percent of a shrinking value is a smaller loss every year.
      - id: lease-or-finance
        title: Three years of leasing or buying
        skill: 2
        kind: chain
        variants:
          - {start: 2000, lease: 390, down: 3000, pay: 520, worth: 19000, owed: 11700}
          - {start: 1500, lease: 330, down: 4000, pay: 540, worth: 17000, owed: 12200}
          - {start: 2500, lease: 450, down: 5000, pay: 600, worth: 24000, owed: 13500}
        let:
          L: start + 36 * lease
          paid: down + 36 * pay
          B: paid - (worth - owed)
        prompt: |
          Nico needs a car for 36 months, and can lease or buy the same model.

          | | Lease | Buy |
          |---|--:|--:|
          | Paid up front | @{money(start, 0)} | @{money(down, 0)} |
          | Each month | \$@{lease} | \$@{pay} |

          If he buys, he will then sell the car for @{money(worth, 0)} and pay off the @{money(owed, 0)} left on its loan. All other costs are equal. Ignoring interest on his own savings, which costs less, and by how much?
        choice:
          show: '@{it > 0 ? "Buying" : "Leasing"}, by @{money(abs(it), 0)}'
          right: {value: L - B}
          wrong:
            - value: L - paid
              why: That compares only the money paid in. Selling the car returns @{money(worth - owed, 0)} to the buyer.
            - value: L - (paid - worth)
              why: That lets him keep the whole sale price, but @{money(owed, 0)} of it goes to the lender.
            - value: L - B - start + down
              why: That leaves out the amounts paid up front, which differ by @{money(down - start, 0)}.
        verify: near(answer + owed, iterate(f(gap) = gap + lease - pay, start - down, 36) + worth)
        steps:
          - title: Total the lease
            text: |
              He hands the car back with nothing to show for it, so all that he pays is cost.
              $$\begin{aligned} &@{money(start, 0)} + 36 \times \$@{lease} \\ &= @{money(L, 0)} \end{aligned}$$
          - title: Total what a buyer pays in
            text: |
              Count the same 36 months, though the loan would run longer.
              $$\begin{aligned} &@{money(down, 0)} + 36 \times \$@{pay} \\ &= @{money(paid, 0)} \end{aligned}$$
          - title: Credit the buyer with his equity
            text: |
              The sale first clears the loan, and what is left comes off his cost.
              $$\begin{aligned} @{money(worth, 0)} - @{money(owed, 0)} &= @{money(worth - owed, 0)} \\ @{money(paid, 0)} - @{money(worth - owed, 0)} &= @{money(B, 0)} \end{aligned}$$
          - title: Compare the net costs
            text: |
              Either way he ends with no car and no debt, and @{L > B ? "buying" : "leasing"} gets him there for less.
              $$@{money(max(L, B), 0)} - @{money(min(L, B), 0)} = @{money(abs(L - B), 0)}$$
        takeaway: Compare a lease with a purchase only after subtracting the equity that the buyer ends with.
      - id: hybrid-break-even
        title: The driving that justifies a hybrid
        skill: 1
        kind: chain
        variants:
          - {P1: 26000, S1: 12000, m1: 30, P2: 30000, S2: 13600, m2: 50, gas: 3.00, n: 5}
          - {P1: 28000, S1: 14000, m1: 25, P2: 33000, S2: 16600, m2: 40, gas: 4.00, n: 4}
          - {P1: 24000, S1: 9000, m1: 30, P2: 29000, S2: 10400, m2: 45, gas: 3.60, n: 6}
        let:
          extra: ((P2 - S2) - (P1 - S1)) / n
          save: round(gas / m1 - gas / m2, 6)
        prompt: |
          Lila will keep one of these cars for @{n} years and then sell it at the resale price shown. Gas costs @{money(gas)} a gallon, and all other costs are equal. At how many miles **a year** do the two cars cost the same?

          | | Regular | Hybrid |
          |---|--:|--:|
          | Price | @{money(P1, 0)} | @{money(P2, 0)} |
          | Resale | @{money(S1, 0)} | @{money(S2, 0)} |
          | Miles per gallon | @{m1} | @{m2} |
        number:
          answer: extra / save
          unit: miles
          slips:
            - value: (P2 - P1) / n / save
              why: That makes fuel repay the whole price gap, but @{money(S2 - S1, 0)} of it comes back at resale.
            - value: n * extra / save
              why: That is the mileage over all @{n} years, not for each year.
        verify: near(P1 - S1 + n * answer / m1 * gas, P2 - S2 + n * answer / m2 * gas)
        steps:
          - title: Find the hybrid's extra depreciation per year
            text: |
              Price minus resale is @{money(P2 - S2, 0)} for the hybrid and @{money(P1 - S1, 0)} for the regular car.
              $$\frac{@{money(P2 - S2, 0)} - @{money(P1 - S1, 0)}}{@{n}} = @{money(extra, 0)}$$
          - title: Find the fuel saved on each mile
            text: |
              A gallon's price is shared among the miles that it covers.
              $$\begin{aligned} @{money(gas)} \div @{m1} &= @{money(gas / m1)} \\ @{money(gas)} \div @{m2} &= @{money(gas / m2)} \end{aligned}$$
              The hybrid saves @{money(save)} a mile.
          - title: Count the miles that repay the extra cost
            text: |
              The cars tie when a year's fuel savings reach @{money(extra, 0)}. If she drives more than this, the hybrid is cheaper.
              $$\frac{@{money(extra, 0)}}{@{money(save)}} = @{commas(extra / save)}\ \text{miles}$$
        takeaway: A higher fixed cost pays off only if you drive enough for the savings per mile to cover it.
  - id: buying-a-home
    title: Affording a Home
    cards:
      - title: Debt-to-income limits
        text: |
          Lenders compare your monthly debt payments with your **gross** monthly income. The result is your **debt-to-income ratio**. It counts the new housing payment and required payments on loans and cards, but not living costs such as food or phone service.

          With an income of \$5,000 a month and a limit of 40%, all your debts may take \$2,000. If a car loan takes \$300, housing can have
          $$\$2{,}000 - \$300 = \$1{,}700$$
          Some lenders also cap housing alone. Then both limits must hold, so the lower result decides.
      - title: The cash that you need up front
        text: |
          The **down payment** is the part of the price that you pay yourself, and the **mortgage** is the loan for the rest. **Closing costs** are fees paid on top.

          With 10% down on a \$200,000 home, you pay \$20,000 and borrow \$180,000. If closing costs are 2% of the loan, they add \$3,600.
          $$\$20{,}000 + \$3{,}600 = \$23{,}600$$
          Any deposit that you made with your offer counts toward this total.
      - title: The monthly payment
        text: |
          Loan tables give the monthly principal and interest for each \$1,000 borrowed. For 30 years at 5%, it is \$5.37, so a \$180,000 loan costs
          $$180 \times \$5.37 = \$966.60$$
          The full housing payment adds a twelfth of the yearly **property tax** and **home insurance**. Property tax depends on the home's value, not on the loan. With less than 20% down, lenders usually add **mortgage insurance** as well, priced as a percent of the loan.
    problems:
      - id: cash-to-close
        title: Cash needed on closing day
        skill: 4
        variants:
          - {P: 280000, d: 10, c: 3, dep: 4000}
          - {P: 350000, d: 20, c: 2, dep: 5000}
          - {P: 240000, d: 5, c: 4, dep: 2500}
        let:
          down: P * d / 100
          L: P - down
          fees: L * c / 100
        prompt: |
          Aisha is buying a home for @{money(P, 0)} with @{d}% down. Closing costs are @{c}% of the **loan**. She has already paid a deposit of @{money(dep, 0)}, which counts toward what she owes. How much more cash must she bring to the closing?
        number:
          answer: down + fees - dep
          unit: $
          slips:
            - value: down + P * c / 100 - dep
              why: That takes @{c}% of the price. These closing costs are a percent of the @{money(L, 0)} loan.
            - value: down + fees
              why: That is all the cash the purchase takes, and she has already paid @{money(dep, 0)} of it.
            - value: down - dep
              why: That covers the down payment but not the closing costs.
        verify: loan = P * (1 - d / 100); near(answer + dep + loan, P + loan * c / 100)
        steps:
          - title: Split the price into cash and loan
            text: |
              The down payment is her share of the price.
              $$@{fix(d / 100, 2)} \times @{money(P, 0)} = @{money(down, 0)}$$
              She borrows the other @{money(L, 0)}.
          - title: Figure the closing costs
            text: |
              They are based on the amount borrowed, and they buy no part of the home.
              $$@{c / 100} \times @{money(L, 0)} = @{money(fees, 0)}$$
          - title: Add them and credit the deposit
            text: |
              The deposit was an early part of this same total.
              $$\begin{aligned} &@{money(down, 0)} + @{money(fees, 0)} - @{money(dep, 0)} \\ &= @{money(down + fees - dep, 0)} \end{aligned}$$
        takeaway: Save for closing costs as well as the down payment.
      - id: two-limits
        title: A housing payment under two limits
        skill: 3
        variants:
          - {pay: 72000, car: 420, school: 260, food: 550}
          - {pay: 90000, car: 250, school: 150, food: 600}
          - {pay: 60000, car: 380, school: 210, food: 450}
        let:
          inc: pay / 12
          front: inc * 28 / 100
          all: inc * 36 / 100
          back: all - car - school
        prompt: |
          A lender lets housing take at most 28% of gross monthly income. It also lets housing and all other debt payments together take at most 36%.

          Victor's gross pay is @{money(pay, 0)} a year. Each month he pays \$@{car} on a car loan, \$@{school} on student loans and \$@{food} for groceries. What is the largest monthly housing payment that the lender allows?
        number:
          answer: min(front, back)
          unit: $
          slips:
            - value: max(front, back)
              why: 'That passes one test but breaks the @{front < back ? 28 : 36}% limit. Both must hold, so the lower amount decides.'
            - value: back - food
              why: That counts groceries as a debt. The ratio includes only payments on borrowed money and housing.
            - value: all
              why: That is the cap for housing and his loans together, not for housing alone.
        verify: ok(h) = 1200 * h <= 28 * pay and 1200 * (h + car + school) <= 36 * pay; ok(answer) and not ok(answer + 1)
        steps:
          - title: Apply the limit on housing alone
            text: |
              His gross monthly income is $@{money(pay, 0)} \div 12 = @{money(inc, 0)}$.
              $$0.28 \times @{money(inc, 0)} = @{money(front, 0)}$$
          - title: Apply the limit on all debts
            text: |
              His two loans use \$@{car + school} of this allowance. Groceries are not a debt, so they use none.
              $$\begin{aligned} 0.36 \times @{money(inc, 0)} &= @{money(all, 0)} \\ @{money(all, 0)} - \$@{car + school} &= @{money(back, 0)} \end{aligned}$$
          - title: Keep the amount that passes both
            text: |
              A payment of @{money(max(front, back), 0)} would break the @{front < back ? 28 : 36}% limit, so the most that he can have is @{money(min(front, back), 0)}.
        takeaway: When two limits apply, work out both and keep the lower.
      - id: full-monthly-payment
        title: All the parts of a house payment
        skill: 4
        kind: chain
        variants:
          - {P: 300000, d: 10, per: 6.00, t: 1.2, ins: 1440, mi: 0.6}
          - {P: 240000, d: 5, per: 6.65, t: 1.5, ins: 1320, mi: 0.8}
          - {P: 360000, d: 15, per: 6.32, t: 1.1, ins: 1800, mi: 0.4}
        let:
          L: P * (100 - d) / 100
          loan: L / 1000 * per
          tax: P * t / 100
          pmi: L * mi / 100
          rest: (tax + pmi + ins) / 12
        prompt: |
          The Parks buy a home for @{money(P, 0)} with @{d}% down. Principal and interest are @{money(per)} a month for each \$1,000 borrowed. The yearly costs below are also paid monthly. What is their full monthly payment?

          | Cost | Per year |
          |---|--:|
          | Property tax | @{t}% of price |
          | Home insurance | @{money(ins, 0)} |
          | Mortgage insurance | @{mi}% of loan |
        number:
          answer: loan + rest
          decimals: 2
          unit: $
          slips:
            - value: loan
              why: That is only principal and interest. Tax and insurance add @{money(rest, 0)} a month.
            - value: P / 1000 * per + rest
              why: That figures the loan payment on the whole price, but they borrow only @{money(L, 0)}.
            - value: loan + (L * t / 100 + pmi + ins) / 12
              why: That charges property tax on the loan. It is charged on the home's full price.
        verify: owed = P - P * d / 100; near(12 * answer, owed * (12 * per / 1000 + mi / 100) + P * t / 100 + ins)
        steps:
          - title: Find the payment on the loan itself
            text: |
              They borrow @{100 - d}% of the price, which is @{money(L, 0)}, or @{L / 1000} thousands.
              $$@{L / 1000} \times @{money(per)} = @{money(loan)}$$
          - title: Put the yearly percents in dollars
            text: |
              The tax follows the home's price, while mortgage insurance follows the loan.
              $$\begin{aligned} @{t / 100} \times @{money(P, 0)} &= @{money(tax, 0)} \\ @{mi / 100} \times @{money(L, 0)} &= @{money(pmi, 0)} \end{aligned}$$
          - title: Share the yearly costs among the months
            text: |
              With the @{money(ins, 0)} of home insurance, they total @{money(12 * rest, 0)} a year.
              $$@{money(12 * rest, 0)} \div 12 = @{money(rest, 0)}$$
          - title: Add the two monthly parts
            text: |
              The lender collects both in one bill.
              $$@{money(loan)} + @{money(rest, 0)} = @{money(loan + rest)}$$
        takeaway: Taxes and insurance can add hundreds of dollars to the payment that a loan table shows.
      - id: fifteen-or-thirty
        title: A shorter mortgage
        skill: 4
        kind: chain
        variants:
          - {L: 200000, long: 6.32, short: 8.44}
          - {L: 250000, long: 6.00, short: 8.16}
          - {L: 300000, long: 6.65, short: 8.71}
        let:
          p30: round(L / 1000 * long)
          p15: round(L / 1000 * short)
          up: p15 - p30
          saved: 360 * p30 - 180 * p15
        prompt: |
          For each \$1,000 borrowed, a 30-year mortgage costs @{money(long)} a month and a 15-year mortgage costs @{money(short)} a month. On a loan of @{money(L, 0)} kept to its end, how does the 15-year mortgage's total interest compare with the 30-year's?
        choice:
          show: '@{money(abs(it), 0)} @{it > 0 ? "less" : "more"}'
          right: {value: saved}
          wrong:
            - value: -180 * up
              why: That compares only the first 15 years of payments. The longer loan then has another 180 to go.
            - value: 180 * p30
              why: That counts the 180 payments avoided, but not the extra @{money(up, 0)} a month paid until then.
            - value: (360 * p30 - L) / 2
              why: That assumes half the time means exactly half the interest. Each loan's interest has to come from its own payments.
        verify: interest(per, n) = iterate(f(paid) = paid + per * L / 1000, -L, n); near(interest(short, 180) + answer, interest(long, 360))
        steps:
          - title: Find each monthly payment
            text: |
              The loan is @{L / 1000} thousands. Repaying it in half the time takes a larger payment, but far less than double.
              $$\begin{aligned} @{L / 1000} \times @{money(long)} &= @{money(p30, 0)} \\ @{L / 1000} \times @{money(short)} &= @{money(p15, 0)} \end{aligned}$$
          - title: Total the payments over each term
            text: |
              Thirty years is 360 months, and fifteen is 180.
              $$\begin{aligned} 360 \times @{money(p30, 0)} &= @{money(360 * p30, 0)} \\ 180 \times @{money(p15, 0)} &= @{money(180 * p15, 0)} \end{aligned}$$
          - title: Interpret the gap between the totals
            text: |
              Both totals repay the same @{money(L, 0)} of principal, so the whole gap is interest that the shorter loan avoids.
              $$\begin{aligned} &@{money(360 * p30, 0)} - @{money(180 * p15, 0)} \\ &= @{money(saved, 0)} \end{aligned}$$
        takeaway: A shorter mortgage trades a higher monthly payment for much less total interest.
      - id: highest-price
        title: From an income to a home price
        skill: 3
        kind: chain
        variants:
          - {inc: 7000, u: 36, debts: 520, esc: 440, per: 6.00, d: 20}
          - {inc: 6000, u: 40, debts: 450, esc: 480, per: 7.00, d: 25}
          - {inc: 8000, u: 38, debts: 600, esc: 490, per: 6.50, d: 20}
        let:
          cap: inc * u / 100
          room: cap - debts - esc
          L: room / per * 1000
          share: (100 - d) / 100
        prompt: |
          Renee's gross income is @{money(inc, 0)} a month. Her lender caps housing and other debt payments together at @{u}% of it. Her other debts take \$@{debts} a month, and she allows \$@{esc} a month for property tax and insurance.

          A mortgage costs @{money(per)} a month per \$1,000 borrowed. If she puts @{d}% down, what is the highest home price that fits?
        number:
          answer: L / share
          unit: $
          slips:
            - value: L
              why: That is the largest loan. Her down payment pays for part of the home as well.
            - value: L * (1 + d / 100)
              why: That adds @{d}% of the loan, but the down payment is @{d}% of the larger price.
            - value: (room + esc) / per * 1000 / share
              why: That spends the whole housing allowance on the loan and leaves nothing for tax and insurance.
        verify: near(((answer - answer * d / 100) / 1000 * per + esc + debts) / inc, u / 100)
        steps:
          - title: Find the monthly room for the mortgage
            text: |
              The cap is $@{fix(u / 100, 2)} \times @{money(inc, 0)} = @{money(cap, 0)}$. Her other debts, tax and insurance all come out of it first.
              $$\begin{aligned} &@{money(cap, 0)} - \$@{debts} - \$@{esc} \\ &= @{money(room, 0)} \end{aligned}$$
          - title: Turn that payment into a loan
            text: |
              Every @{money(per)} of payment supports \$1,000 of borrowing.
              $$@{money(room, 0)} \div @{money(per)} = @{L / 1000}$$
              So she can borrow @{money(L, 0)}.
          - title: Work back from the loan to the price
            text: |
              With @{d}% down, the loan is the other @{100 - d}% of the price.
              $$\frac{@{money(L, 0)}}{@{fix(share, 2)}} = @{money(L / share, 0)}$$
        takeaway: Income sets the payment, the payment sets the loan, and the loan and down payment set the price.
  - id: rent-own-refinance
    title: Renting, Owning and Refinancing
    cards:
      - title: Compare the money that is gone for good
        text: |
          Rent never comes back. Neither do an owner's mortgage interest, property tax, insurance and upkeep. **Principal** is different: it lowers the loan and builds **equity**, the home's value minus what is owed.

          If a year of owning takes \$21,000 in cash, and \$3,000 of that is principal, the true cost is
          $$\$21{,}000 - \$3{,}000 = \$18{,}000$$
          A full comparison also adds what the down payment could have earned elsewhere, called its **opportunity cost**, and subtracts any rise in the home's value.
      - title: One-time costs need time
        text: |
          Buying a home brings closing costs, and selling it brings agents' fees and taxes. A renter pays neither. Even when owning is cheaper month by month, you must stay long enough for the savings to cover both.

          If buying and selling will cost \$18,000 in all, and owning saves \$3,000 a year, you **break even** after
          $$\frac{\$18{,}000}{\$3{,}000} = 6\ \text{years}$$
          Move sooner than that, and renting would have cost less.
      - title: Refinancing
        text: |
          To **refinance** is to replace your mortgage with a new one, usually at a lower rate. You pay closing costs again, sometimes with **points**, each costing 1% of the loan. A quick test divides those costs by the monthly saving.
          $$\frac{\$3{,}000}{\$150} = 20\ \text{months}$$
          The test is fair only if both loans end at about the same time. Stretching a loan over more years lowers the payment too, but can raise the total paid.
        figures:
          - alt: Savings climb by 150 dollars a month from zero, and cross the 3,000 dollars of closing costs at 20 months.
            plot: |
              x 0..40 "Months" step=10
              y 0..6000 "Dollars" step=1500
              axes height=130
              line 0,0 40,6000 "Saved so far" at=30
              line 0,3000 40,3000 "Closing costs" dashed at=32 below
              point 20,3000
    problems:
      - id: refinance-months
        title: When a refinance pays for itself
        skill: 6
        variants:
          - {old: 1850, new: 1670, cost: 4500}
          - {old: 2240, new: 2100, cost: 5040}
          - {old: 1520, new: 1395, cost: 3750}
        let:
          save: old - new
        prompt: |
          Refinancing would lower Jada's monthly mortgage payment from @{money(old, 0)} to @{money(new, 0)}, with the same payoff date. Closing costs are @{money(cost, 0)}, paid in cash. After how many months do the lower payments make up for those costs?
        number:
          answer: cost / save
          unit: months
          slips:
            - value: cost / new
              why: That divides by the whole new payment. Only the @{money(save, 0)} that she saves repays the costs.
            - value: cost / save / 12
              why: That is the time in years, and the question asks for months.
        verify: near(cost + answer * new, answer * old)
        steps:
          - title: Find what changes each month
            text: |
              She has a mortgage to pay either way, so her gain is only the drop in the payment.
              $$@{money(old, 0)} - @{money(new, 0)} = @{money(save, 0)}$$
          - title: Count the savings that cover the costs
            text: |
              She starts @{money(cost, 0)} behind and wins back @{money(save, 0)} a month.
              $$\frac{@{money(cost, 0)}}{@{money(save, 0)}} = @{cost / save}\ \text{months}$$
          - title: Check the cash paid each way
            text: |
              By then the old loan would have taken $@{cost / save} \times @{money(old, 0)} = @{money(cost / save * old, 0)}$. The new one takes the same.
              $$\begin{aligned} &@{money(cost, 0)} + @{cost / save} \times @{money(new, 0)} \\ &= @{money(cost / save * old, 0)} \end{aligned}$$
        takeaway: Closing costs divided by the monthly saving tell you how long you must keep the new loan.
      - id: where-housing-money-goes
        title: What an owner's money turns into
        skill: 5
        prompt: |
          Mateo is comparing his first year as a homeowner with renting. Match each item to the part that it plays in the comparison.
        match:
          - left: Mortgage interest
            right: Cash paid and gone for good
            why: Like rent, it pays for the use of something and leaves him owning no more than before.
          - left: Mortgage principal
            right: Cash paid that becomes equity
            why: Each dollar of it is a dollar less that he owes on the home.
          - left: A rise in the home's value
            right: Equity gained with no cash paid
            why: The home is worth more while the loan is no larger.
          - left: Interest that his down payment no longer earns
            right: A cost with no cash paid
            why: No bill arrives for it, but a renter could have kept that money earning.
        steps:
          - title: Pick out the items that leave his bank account
            text: |
              Interest and principal are both inside his mortgage payment. The other two never appear on a bill.
          - title: Ask which of those payments he still has
            text: |
              Principal shrinks the loan, so he would get it back from a sale at the same price. Interest belongs to the lender.
          - title: Give the two unbilled items a direction
            text: |
              A higher value widens the gap between the home and the loan, which is a gain. Earnings given up on the down payment leave him poorer than he could have been, which is a cost.
        takeaway: Not every housing payment is a cost, and not every housing cost is a payment.
      - id: points-then-move
        title: Refinancing before a move
        skill: 6
        kind: chain
        variants:
          - {L: 240000, pts: 1.5, fees: 2800, save: 150, n: 3}
          - {L: 300000, pts: 2, fees: 3200, save: 230, n: 5}
          - {L: 180000, pts: 2, fees: 2400, save: 120, n: 2}
        let:
          points: L * pts / 100
          cost: points + fees
          gain: 12 * n * save
        prompt: |
          Refinancing a loan of @{money(L, 0)} would cut Otis's payment by \$@{save} a month. He would pay @{money(fees, 0)} in fees plus @{pts} points, where a point is 1% of the loan. He will sell the home in @{n} years. Counting only these costs and the lower payments, how does refinancing leave him?
        choice:
          show: '@{money(abs(it), 0)} @{it > 0 ? "ahead" : "behind"}'
          right: {value: gain - cost}
          wrong:
            - value: gain - fees
              why: That leaves out the points, which cost @{money(points, 0)} up front.
            - value: gain - points
              why: That counts the points but not the @{money(fees, 0)} of other fees.
            - value: 12 * save - cost
              why: That counts one year of lower payments, but he stays for @{n}.
        verify: near(answer, iterate(f(cash) = cash + save, -fees - pts * (L / 100), 12 * n))
        steps:
          - title: Total the cost of getting the new loan
            text: |
              The points are @{pts}% of the loan, and the fees come on top.
              $$\begin{aligned} @{pts / 100} \times @{money(L, 0)} &= @{money(points, 0)} \\ @{money(points, 0)} + @{money(fees, 0)} &= @{money(cost, 0)} \end{aligned}$$
          - title: Total the savings until he sells
            text: |
              The sale ends the loan, so the savings stop after @{12 * n} months.
              $$@{12 * n} \times \$@{save} = @{money(gain, 0)}$$
          - title: Set the savings against the cost
            text: |
              Breaking even takes @{ceil(cost / save)} monthly savings, and he sells @{gain > cost ? "after" : "before"} that point.
              $$@{money(gain, 0)} - @{money(cost, 0)} = @{money(gain - cost, 0)}$$
        takeaway: A refinance helps only if you keep the loan past its break-even month.
      - id: true-cost-of-owning
        title: A year of owning against a year of rent
        skill: 5
        kind: chain
        variants:
          - {rent: 1900, pay: 1440, prin: 2900, bills: 7200, down: 60000, y: 4}
          - {rent: 1850, pay: 1200, prin: 2500, bills: 6500, down: 50000, y: 5}
          - {rent: 2300, pay: 1920, prin: 3900, bills: 9400, down: 80000, y: 3}
        let:
          interest: 12 * pay - prin
          lost: down * y / 100
          own: interest + bills + lost
          R: 12 * rent
        prompt: |
          Suki can rent a home for @{money(rent, 0)} a month, or buy one like it. Buying takes a down payment of @{money(down, 0)} that would otherwise earn @{y}% a year. The mortgage is @{money(pay, 0)} a month, and the year's payments repay @{money(prin, 0)} of principal. Tax, insurance and upkeep are @{money(bills, 0)} a year.

          The home's value holds steady. Ignoring closing costs and income tax, which leaves her with the higher net worth after a year?
        choice:
          show: '@{it > 0 ? "Renting" : "Owning"}, by @{money(abs(it), 0)}'
          right: {value: own - R}
          wrong:
            - value: 12 * pay - R
              why: That compares the mortgage payment with rent and ignores everything else about owning.
            - value: own + prin - R
              why: That treats principal as a cost, but that @{money(prin, 0)} becomes her equity.
            - value: own - lost - R
              why: That forgets the @{money(lost, 0)} that the down payment would earn if she rented.
        verify: renter = down * (1 + y / 100) - 12 * rent; owner = down + prin - 12 * pay - bills; near(answer, renter - owner)
        steps:
          - title: Keep only the part of the mortgage that is gone
            text: |
              Principal moves her money from the bank into the home. The rest of the payments is interest.
              $$\begin{aligned} &12 \times @{money(pay, 0)} - @{money(prin, 0)} \\ &= @{money(interest, 0)} \end{aligned}$$
          - title: Price the money tied up in the home
            text: |
              The down payment is still hers, but it stops earning.
              $$@{y / 100} \times @{money(down, 0)} = @{money(lost, 0)}$$
          - title: Add the true costs of owning
            text: |
              Tax, insurance and upkeep do not come back either.
              $$\begin{aligned} &@{money(interest, 0)} + @{money(lost, 0)} + @{money(bills, 0)} \\ &= @{money(own, 0)} \end{aligned}$$
          - title: Compare with a year of rent
            text: |
              Rent costs $12 \times @{money(rent, 0)} = @{money(R, 0)}$, so @{own > R ? "renting" : "owning"} takes less from her net worth.
              $$@{money(max(own, R), 0)} - @{money(min(own, R), 0)} = @{money(abs(own - R), 0)}$$
        takeaway: Compare rent with the costs that an owner never gets back, not with the mortgage payment.
      - id: restart-the-clock
        title: A refinance that restarts the clock
        skill: 6
        kind: chain
        variants:
          - {left: 20, old: 1550, new: 1200, cost: 4200}
          - {left: 25, old: 1620, new: 1440, cost: 5400}
          - {left: 18, old: 1140, new: 810, cost: 3300}
        let:
          stay: 12 * left * old
          swap: 360 * new + cost
        prompt: |
          Cal has @{left} years left on a mortgage with payments of @{money(old, 0)} a month. A lender offers a new 30-year loan at @{money(new, 0)} a month, with closing costs of @{money(cost, 0)} in cash, and says that he "breaks even in @{cost / (old - new)} months."

          If he keeps either loan to its end, how many more dollars does he pay in all by refinancing?
        number:
          answer: swap - stay
          unit: $
          slips:
            - value: swap - stay - cost
              why: That compares the payments but leaves out the closing costs.
            - value: 12 * (30 - left) * new + cost
              why: That counts the @{30 - left} added years but not the @{money(old - new, 0)} a month that he saves before them.
        verify: 'near(answer, iterate(f(gap, k) = gap + new - (k <= 12 * left ? old : 0), cost, 360))'
        steps:
          - title: Total what remains on the old loan
            text: |
              Past payments are gone whichever he picks, so count only the @{12 * left} months ahead.
              $$@{12 * left} \times @{money(old, 0)} = @{money(stay, 0)}$$
          - title: Total the new loan
            text: |
              It starts over with 360 payments, after the closing costs.
              $$\begin{aligned} &360 \times @{money(new, 0)} + @{money(cost, 0)} \\ &= @{money(swap, 0)} \end{aligned}$$
          - title: Compare the totals with the lender's claim
            text: |
              The quick test looks only at the early months. It misses the @{30 - left} extra years of payments after the old loan would have ended.
              $$\begin{aligned} &@{money(swap, 0)} - @{money(stay, 0)} \\ &= @{money(swap - stay, 0)} \end{aligned}$$
        takeaway: When a refinance lengthens the loan, check the total paid as well as the break-even month.
      - id: sale-price-to-tie
        title: The sale price that ties with renting
        skill: 5
        kind: chain
        variants:
          - {P: 300000, close: 9000, own: 1900, rent: 2000, n: 4, s: 6}
          - {P: 250000, close: 7000, own: 1600, rent: 1750, n: 3, s: 8}
          - {P: 400000, close: 10000, own: 2500, rent: 2700, n: 5, s: 7}
        let:
          saved: 12 * n * (rent - own)
          need: P + close - saved
          keep: (100 - s) / 100
        prompt: |
          Emi buys a home for @{money(P, 0)}, plus @{money(close, 0)} in closing costs. All her ongoing costs of owning, not counting principal, average @{money(own, 0)} a month. Renting would have cost @{money(rent, 0)} a month.

          She sells after @{n} years, and selling costs take @{s}% of the sale price. At what sale price, to the nearest dollar, has owning cost her exactly as much as renting?
        number:
          answer: need / keep
          decimals: 0
          unit: $
          slips:
            - value: need
              why: That is what she must keep from the sale, after the selling costs have been taken out.
            - value: need * (1 + s / 100)
              why: That adds @{s}% of what she keeps, but selling costs are @{s}% of the larger sale price.
            - value: (P + close) / keep
              why: That gives her no credit for the @{money(saved, 0)} that owning saved month by month.
        verify: near(P + close + sumOf(f(k) = own, 1, 12 * n) + answer * s / 100 - answer, 12 * n * rent)
        steps:
          - title: Find how far ahead the monthly costs put her
            text: |
              Owning is @{money(rent - own, 0)} a month cheaper for @{12 * n} months.
              $$@{12 * n} \times @{money(rent - own, 0)} = @{money(saved, 0)}$$
          - title: Find what the sale must bring back
            text: |
              A renter never pays the price or the closing costs. To tie, she must recover both, less what she has already saved.
              $$\begin{aligned} &@{money(P, 0)} + @{money(close, 0)} \\ &- @{money(saved, 0)} = @{money(need, 0)} \end{aligned}$$
          - title: Allow for the cost of selling
            text: |
              She keeps only @{100 - s}% of the sale price, so divide by that share.
              $$\frac{@{money(need, 0)}}{@{keep}} \approx @{money(need / keep, 0)}$$
              The home has to gain about @{fix(100 * (need / keep / P - 1), 0)}% just to match renting.
        takeaway: Over a short stay, the costs of buying and selling can outweigh a lower monthly cost.
