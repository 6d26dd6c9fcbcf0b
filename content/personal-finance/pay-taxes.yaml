skills:
  - Work out gross pay from wages, hours and overtime
  - Get from gross pay to take-home pay
  - Figure income tax from a table of brackets
  - Tell a marginal tax rate from an effective one
  - Weigh a deduction against a credit
  - Find a refund or a balance due
lessons:
  - id: reading-a-paycheck
    title: From Hours to Take-Home Pay
    cards:
      - title: Gross pay and overtime
        text: |
          **Gross pay** is what you earn before anything is taken out. A salary is a yearly amount, shared among the year's paychecks. Hourly pay is your wage times your hours.

          Many hourly jobs pay **time and a half**, 1.5 times the wage, for hours beyond 40 in a week. Only the extra hours get that rate, and each week is counted alone.

          At \$14 an hour, overtime pays \$21. A 43-hour week earns
          $$40 \times \$14 + 3 \times \$21 = \$623$$
      - title: What comes out of a paycheck
        text: |
          Your employer **withholds** part of your pay and sends it to the government. Some is a prepayment of income tax. Some is **payroll tax** for Social Security and Medicare, which is 7.65% of gross pay for most US employees.

          Suppose that gross pay is \$1,000 and 10% is withheld for income tax. Both percents apply to the full \$1,000, not one after the other.
          $$\begin{aligned} &\$1{,}000 - \$100 - \$76.50 \\ &= \$823.50 \end{aligned}$$
          That is **take-home pay**, here 82.35% of gross. To work back from take-home pay to gross, divide by that share.
      - title: Pre-tax money lowers the tax
        text: |
          A **pre-tax** retirement contribution leaves your pay before income tax is figured, so less is withheld. Payroll tax is still charged on your full gross pay.

          Put \$50 of that \$1,000 paycheck into such a plan, and the income tax withheld becomes
          $$0.10 \times \$950 = \$95$$
          That is \$5 less than before. You have saved \$50, yet your take-home pay falls by only \$45.
    problems:
      - id: overtime-week
        title: Pay for a long week
        skill: 1
        variants:
          - {w: 18, h: 46}
          - {w: 22, h: 45}
          - {w: 16, h: 49}
        let:
          ot: h - 40
          gross: 40 * w + ot * 1.5 * w
        prompt: |
          Maya earns \$@{w} an hour, with 1.5 times that rate for hours beyond 40 in a week. This week she works @{h} hours. What is her gross pay?
        number:
          answer: gross
          unit: $
          slips:
            - value: w * h
              why: That pays the regular wage for all @{h} hours, but the last @{ot} earn the overtime rate.
            - value: 1.5 * w * h
              why: That pays overtime for the whole week. The first 40 hours stay at \$@{w}.
        verify: 'near(answer, sumOf(f(k) = (k > 40 ? w + w / 2 : w), 1, h))'
        steps:
          - title: Split the week where overtime begins
            text: |
              The first 40 hours are regular, which leaves $@{h} - 40 = @{ot}$ hours of overtime.
          - title: Find the overtime rate
            text: |
              Each of those extra hours earns the wage and half as much again.
              $$1.5 \times \$@{w} = \$@{1.5 * w}$$
          - title: Pay each group of hours at its own rate
            text: |
              Working overtime does not change what the regular hours earn.
              $$\begin{aligned} 40 \times \$@{w} &= \$@{40 * w} \\ @{ot} \times \$@{1.5 * w} &= \$@{ot * 1.5 * w} \end{aligned}$$
              Together they make $\$@{40 * w} + \$@{ot * 1.5 * w} = @{money(gross, 0)}$.
        takeaway: The overtime rate applies only to the hours past the threshold.
      - id: stub-to-deposit
        title: What reaches the bank
        skill: 2
        variants:
          - {gross: 1600, t: 9, dues: 25}
          - {gross: 2200, t: 11, dues: 30}
          - {gross: 1400, t: 8, dues: 18}
        let:
          inc: gross * t / 100
          fica: gross * 0.0765
          out: inc + fica + dues
        prompt: |
          Omar's gross pay this period is @{money(gross, 0)}. The table shows everything that comes out of it. What is his take-home pay?

          | Deduction | Amount |
          |---|--:|
          | Income tax | @{t}% of gross |
          | Social Security | 6.2% of gross |
          | Medicare | 1.45% of gross |
          | Union dues | \$@{dues} |
        number:
          answer: gross - out
          decimals: 2
          unit: $
          slips:
            - value: out
              why: That is the total taken out. His take-home pay is what remains.
            - value: gross - inc - dues
              why: That skips Social Security and Medicare, which are charged on top of income tax.
            - value: (gross - inc) * (1 - 0.0765) - dues
              why: That figures Social Security and Medicare on what is left after income tax. Both are percents of the full gross pay.
        verify: near((answer + dues) / gross, 1 - (t + 6.2 + 1.45) / 100)
        steps:
          - title: Turn the percents into dollars
            text: |
              Every percent is taken of the same @{money(gross, 0)}, so Social Security and Medicare can be joined as 7.65%.
              $$\begin{aligned} @{t / 100} \times @{money(gross, 0)} &= @{money(inc)} \\ 0.0765 \times @{money(gross, 0)} &= @{money(fica)} \end{aligned}$$
          - title: Total what is taken out
            text: |
              The dues are a flat amount, so they add to the taxes as they are.
              $$\begin{aligned} &@{money(inc)} + @{money(fica)} + \$@{dues} \\ &= @{money(out)} \end{aligned}$$
          - title: Subtract from gross pay
            text: |
              Only the remainder is deposited in his account.
              $$\begin{aligned} &@{money(gross, 0)} - @{money(out)} \\ &= @{money(gross - out)} \end{aligned}$$
        takeaway: Percents of gross pay all use the same starting amount, whatever order the pay stub lists them in.
      - id: two-uneven-weeks
        title: One long week and one short
        skill: 1
        variants:
          - {w: 20, h1: 48, h2: 34}
          - {w: 24, h1: 50, h2: 33}
          - {w: 18, h1: 47, h2: 37}
        let:
          p1: 40 * w + (h1 - 40) * 1.5 * w
          p2: h2 * w
        prompt: |
          Jun earns \$@{w} an hour, with time and a half for hours beyond 40 in a week. His paycheck covers two weeks, in which he worked @{h1} hours and then @{h2} hours. What should its gross pay be?
        choice:
          show: '@{money(it, 0)}'
          right: {value: p1 + p2}
          wrong:
            - value: 80 * w + (h1 + h2 - 80) * 1.5 * w
              why: That pools the weeks and pays overtime only beyond 80 hours. A short week does not cancel another week's overtime.
            - value: (h1 + h2) * w
              why: That pays every hour at the regular wage, though the first week ran @{h1 - 40} hours past 40.
            - value: 1.5 * w * h1 + p2
              why: That pays time and a half for the whole long week, not just for its last @{h1 - 40} hours.
        verify: 'week(h) = sumOf(f(k) = (k > 40 ? w + w / 2 : w), 1, h); near(answer, week(h1) + week(h2))'
        steps:
          - title: Test each week against the overtime threshold
            text: |
              The rule is about a week, not a paycheck. The first week has @{h1 - 40} hours of overtime, and the second has none.
          - title: Find the pay for the long week
            text: |
              Its overtime hours earn $1.5 \times \$@{w} = \$@{1.5 * w}$ each.
              $$\begin{aligned} &40 \times \$@{w} + @{h1 - 40} \times \$@{1.5 * w} \\ &= @{money(p1, 0)} \end{aligned}$$
          - title: Add the short week
            text: |
              All its hours are regular, so it pays $@{h2} \times \$@{w} = @{money(p2, 0)}$.
              $$@{money(p1, 0)} + @{money(p2, 0)} = @{money(p1 + p2, 0)}$$
        takeaway: Count weekly overtime one week at a time, even when a paycheck covers two.
      - id: pretax-paycheck
        title: A paycheck with a retirement contribution
        skill: 2
        kind: chain
        variants:
          - {gross: 2000, c: 5, t: 12}
          - {gross: 2400, c: 10, t: 15}
          - {gross: 3000, c: 6, t: 14}
        let:
          put: gross * c / 100
          inc: (gross - put) * t / 100
          fica: gross * 0.0765
          net: gross - put - inc - fica
        prompt: |
          Elena's gross pay is @{money(gross, 0)}, and she puts @{c}% of it into a pre-tax retirement plan. Income tax is withheld at @{t}% of her pay **after** that contribution. Payroll tax is 7.65% of her gross pay. What is her take-home pay?
        number:
          answer: net
          decimals: 2
          unit: $
          slips:
            - value: gross - put - gross * t / 100 - fica
              why: That withholds income tax on all her pay. The @{money(put, 0)} contribution escapes it for now.
            - value: (gross - put) * (1 - t / 100 - 0.0765)
              why: That lets the contribution lower payroll tax too, but payroll tax is figured on gross pay.
            - value: net + put
              why: That takes out only the taxes. The @{money(put, 0)} is still hers, but it goes to the plan and not into her paycheck.
        verify: near(answer / gross + 0.0765, (1 - c / 100) * (1 - t / 100))
        steps:
          - title: Take out the contribution first
            text: |
              Income tax depends on what is left after it. She contributes $@{fix(c / 100, 2)} \times @{money(gross, 0)} = @{money(put, 0)}$, which leaves @{money(gross - put, 0)}.
          - title: Figure each tax on its own base
            text: |
              Income tax uses the reduced pay, while payroll tax uses the full amount.
              $$\begin{aligned} @{t / 100} \times @{money(gross - put, 0)} &= @{money(inc)} \\ 0.0765 \times @{money(gross, 0)} &= @{money(fica)} \end{aligned}$$
          - title: Subtract both taxes from what was left
            text: |
              The contribution is already out of the @{money(gross - put, 0)}, so it is not subtracted again.
              $$\begin{aligned} &@{money(gross - put, 0)} - @{money(inc)} - @{money(fica)} \\ &= @{money(net)} \end{aligned}$$
        takeaway: A pre-tax retirement contribution shrinks the base for income tax but not the base for payroll tax.
      - id: hours-for-take-home
        title: The hours that a target takes
        skill: 2
        kind: chain
        variants:
          - {w: 20, t: 20, goal: 784}
          - {w: 24, t: 25, goal: 936}
          - {w: 16, t: 15, goal: 646}
        let:
          keep: 1 - t / 100
          gross: goal / keep
          ot: round((gross - 40 * w) / (1.5 * w), 6)
        prompt: |
          Theo earns \$@{w} an hour, with time and a half for hours beyond 40 in a week. Taxes, his only deduction, take @{t}% of his gross pay. How many hours in all must he work this week to take home @{money(goal, 0)}?
        number:
          answer: 40 + ot
          unit: hours
          slips:
            - value: gross / w
              why: That earns it all at \$@{w} an hour. Hours beyond 40 pay \$@{1.5 * w}, so fewer are needed.
            - value: ot
              why: That is only the overtime. He must work the 40 regular hours as well.
            - value: goal / w
              why: That earns @{money(goal, 0)} before taxes, so he would take home less than he needs.
        verify: 'pay = sumOf(f(k) = (k > 40 ? 1.5 * w : w), 1, ceil(answer)); near(pay - pay * t / 100, goal)'
        steps:
          - title: Work back from take-home pay to gross pay
            text: |
              He keeps @{100 - t}% of what he earns, so @{money(goal, 0)} is that share of the gross pay he needs.
              $$\frac{@{money(goal, 0)}}{@{fix(keep, 2)}} = @{money(gross, 0)}$$
          - title: See how far the regular hours go
            text: |
              Forty hours earn $40 \times \$@{w} = @{money(40 * w, 0)}$. Overtime has to supply the rest.
              $$@{money(gross, 0)} - @{money(40 * w, 0)} = @{money(gross - 40 * w, 0)}$$
          - title: Turn the rest into overtime hours
            text: |
              Each hour past 40 earns $1.5 \times \$@{w} = \$@{1.5 * w}$.
              $$\frac{@{money(gross - 40 * w, 0)}}{\$@{1.5 * w}} = @{ot}$$
              His week must be $40 + @{ot} = @{40 + ot}$ hours long.
        takeaway: To hit a take-home target, divide by the share you keep before you count the hours.
  - id: tax-brackets
    title: How Tax Brackets Work
    cards:
      - title: Income is taxed in slices
        text: |
          **Taxable income** is your income minus deductions, such as the **standard deduction** that most people may take. It is cut into slices called **brackets**, and each rate applies only to the dollars inside its own slice.

          Suppose that the first \$20,000 is taxed at 10% and the rest at 20%. A taxable income of \$50,000 has \$30,000 in the second slice.
          $$\begin{aligned} 0.10 \times \$20{,}000 &= \$2{,}000 \\ 0.20 \times \$30{,}000 &= \$6{,}000 \end{aligned}$$
          The tax is \$8,000. Real brackets change often, so each question gives its own simplified ones.
        figures:
          - alt: A block 10% tall covers the first 20 thousand dollars of income and holds 2,000 dollars of tax. A block 20% tall covers 20 to 50 thousand and holds 6,000 dollars.
            plot: |
              x 0..60 "Taxable income ($1,000s)" step=10
              y 0..30 "Rate (%)" step=10
              axes height=120 nogrid
              polygon 0,0 20,0 20,10 0,10 "$2,000" fill blue
              polygon 20,0 50,0 50,20 20,20 "$6,000" fill orange
      - title: Two rates answer two questions
        text: |
          Your **marginal rate** is the rate on your next dollar of income. It tells you how much of a raise you will keep. Your **effective rate** is your total tax divided by your income. It tells you what share you paid overall.

          With \$8,000 of tax on \$50,000, the marginal rate was 20%, but the effective rate is
          $$\frac{\$8{,}000}{\$50{,}000} = 0.16 = 16\%$$
          It is lower because it averages in the cheaper first slice. Moving into a higher bracket never changes the tax on the slices below it.
    problems:
      - id: two-brackets
        title: Tax across two brackets
        skill: 3
        variants:
          - {inc: 34000, top: 12000, r2: 15}
          - {inc: 41000, top: 15000, r2: 20}
          - {inc: 28000, top: 11000, r2: 12}
        let:
          t1: top * 0.1
          t2: (inc - top) * r2 / 100
        prompt: |
          An income tax has two brackets: 10% on taxable income up to @{money(top, 0)}, and @{r2}% on taxable income above that. What is the tax on a taxable income of @{money(inc, 0)}?
        number:
          answer: t1 + t2
          unit: $
          slips:
            - value: inc * r2 / 100
              why: That charges @{r2}% on every dollar. The first @{money(top, 0)} is taxed at only 10%.
            - value: t2
              why: That is the tax on the upper slice alone. The first @{money(top, 0)} is taxed too.
            - value: t1 + inc * r2 / 100
              why: That taxes the first @{money(top, 0)} twice, once at each rate.
        verify: 'near(answer, sumOf(f(k) = (100 * k <= top ? 10 : r2), 1, inc / 100))'
        steps:
          - title: Cut the income at the bracket line
            text: |
              The first @{money(top, 0)} fills the lower bracket, and only what spills over reaches the higher one.
              $$@{money(inc, 0)} - @{money(top, 0)} = @{money(inc - top, 0)}$$
          - title: Tax each slice at its own rate
            text: |
              The lower slice keeps its 10% rate however much lies above it.
              $$\begin{aligned} 0.10 \times @{money(top, 0)} &= @{money(t1, 0)} \\ @{fix(r2 / 100, 2)} \times @{money(inc - top, 0)} &= @{money(t2, 0)} \end{aligned}$$
          - title: Add the two pieces
            text: |
              Every dollar has now been taxed exactly once.
              $$@{money(t1, 0)} + @{money(t2, 0)} = @{money(t1 + t2, 0)}$$
        takeaway: A bracket's rate applies only to the income that falls inside that bracket.
      - id: salary-to-tax
        title: From a salary to a tax bill
        skill: 3
        kind: chain
        variants:
          - {pay: 68000, ded: 15000}
          - {pay: 82000, ded: 14000}
          - {pay: 61000, ded: 16000}
        let:
          inc: pay - ded
          t3: 0.25 * (inc - 40000)
        prompt: |
          Farah earns @{money(pay, 0)} a year and takes a standard deduction of @{money(ded, 0)}. Using these brackets, what is her income tax?

          | Taxable income | Rate |
          |---|--:|
          | Up to \$10,000 | 10% |
          | \$10,000 to \$40,000 | 15% |
          | Over \$40,000 | 25% |
        number:
          answer: 5500 + t3
          unit: $
          slips:
            - value: 5500 + 0.25 * (pay - 40000)
              why: That runs her whole salary through the brackets. The @{money(ded, 0)} deduction comes off first.
            - value: 0.25 * inc
              why: That applies her top rate to all her taxable income, not just to the part over \$40,000.
            - value: 7000 + t3
              why: That charges 15% on \$40,000. The middle bracket starts at \$10,000, so it is only \$30,000 wide.
        verify: 'near(answer, sumOf(f(k) = (k <= 100 ? 10 : (k <= 400 ? 15 : 25)), 1, (pay - ded) / 100))'
        steps:
          - title: Find the income that the brackets apply to
            text: |
              The standard deduction is not taxed at all.
              $$@{money(pay, 0)} - @{money(ded, 0)} = @{money(inc, 0)}$$
          - title: Fill the brackets from the bottom
            text: |
              The first holds \$10,000. The second holds the \$30,000 between its two limits. The third gets whatever is left.
              $$@{money(inc, 0)} - \$40{,}000 = @{money(inc - 40000, 0)}$$
          - title: Tax the slices and add
            text: |
              Her top rate touches only the last slice.
              $$\begin{aligned} 0.10 \times \$10{,}000 &= \$1{,}000 \\ 0.15 \times \$30{,}000 &= \$4{,}500 \\ 0.25 \times @{money(inc - 40000, 0)} &= @{money(t3, 0)} \end{aligned}$$
              The three amounts add to @{money(5500 + t3, 0)}.
        takeaway: Subtract deductions first, then fill the brackets from the bottom up.
      - id: marginal-and-effective
        title: Two rates for one taxpayer
        skill: 4
        kind: chain
        variants:
          - {inc: 60000, top: 30000, r2: 24}
          - {inc: 50000, top: 40000, r2: 25}
          - {inc: 80000, top: 20000, r2: 22}
        let:
          t1: top * 0.1
          t2: (inc - top) * r2 / 100
          eff: round(100 * (t1 + t2) / inc, 6)
        prompt: |
          Income up to @{money(top, 0)} is taxed at 10%, and income above that at @{r2}%. There are no deductions. What are the marginal and effective tax rates for someone who earns @{money(inc, 0)}?
        choice:
          show: 'Marginal @{it[1]}%, effective @{it[2]}%'
          right: {value: '[r2, eff]'}
          wrong:
            - value: '[eff, r2]'
              why: That swaps the two. The marginal rate is a bracket's rate, and the effective rate is the average.
            - value: '[r2, r2]'
              why: The two would match only if every dollar were taxed at @{r2}%, but the first @{money(top, 0)} is taxed at 10%.
            - value: '[r2, round(100 * t2 / inc, 6)]'
              why: That effective rate counts only the upper bracket's tax and leaves out the @{money(t1, 0)} from the lower one.
        verify: tax(x) = 0.1 * x + (r2 / 100 - 0.1) * max(0, x - top); near(answer[1], tax(inc + 100) - tax(inc)) and near(answer[2] / 100 * inc, tax(inc))
        steps:
          - title: Find where one more dollar would land
            text: |
              An income of @{money(inc, 0)} is already past @{money(top, 0)}, so the next dollar is taxed at @{r2}%. That is the marginal rate.
          - title: Work out the whole tax
            text: |
              The effective rate needs the tax from both slices.
              $$\begin{aligned} 0.10 \times @{money(top, 0)} &= @{money(t1, 0)} \\ @{fix(r2 / 100, 2)} \times @{money(inc - top, 0)} &= @{money(t2, 0)} \end{aligned}$$
              That makes @{money(t1 + t2, 0)} in all.
          - title: Spread the tax over all the income
            text: |
              This average has to fall between the two bracket rates.
              $$\frac{@{money(t1 + t2, 0)}}{@{money(inc, 0)}} = @{eff / 100} = @{eff}\%$$
        takeaway: The marginal rate is the tax on the next dollar, and the effective rate is the average over all of them.
      - id: raise-inside-bracket
        title: What a raise does to each rate
        skill: 4
        prompt: |
          Income up to \$25,000 is taxed at 10%, and income above that at 20%, with no deductions. Noor's income rises from \$40,000 to \$50,000. What happens to her marginal and effective tax rates?
        choice:
          right: Only the effective rate rises
          wrong:
            - text: Only the marginal rate rises
              why: Her next dollar is taxed at 20% both before and after, since she stays in the same bracket.
            - text: Both of the rates rise
              why: The marginal rate changes only at a bracket line, and she does not cross one.
            - text: Neither of the rates changes
              why: The bracket is the same, but a larger share of her income now sits in it, which pulls the average up.
        steps:
          - title: Check which bracket each income ends in
            text: |
              Both \$40,000 and \$50,000 are above the \$25,000 line, so her marginal rate is 20% before and after.
          - title: Find the tax at each income
            text: |
              The lower bracket gives \$2,500 either way. The slice above it grows from \$15,000 to \$25,000, so the tax on that slice grows from \$3,000 to \$5,000. Her totals are \$5,500 and \$7,500.
          - title: Compare the two averages
            text: |
              Every added dollar was taxed at more than her old average, so the average climbs.
              $$\frac{\$5{,}500}{\$40{,}000} = 13.75\%$$
              $$\frac{\$7{,}500}{\$50{,}000} = 15\%$$
        takeaway: As income grows within a higher bracket, the effective rate creeps up toward the marginal rate.
      - id: raise-across-line
        title: A raise that crosses a bracket line
        skill: 4
        kind: chain
        variants:
          - {inc: 47000, up: 5000, top: 48000}
          - {inc: 43000, up: 3000, top: 45000}
          - {inc: 46000, up: 6000, top: 50000}
        let:
          low: top - inc
          high: up - low
          extra: 0.12 * low + 0.22 * high
        prompt: |
          Ben's taxable income is @{money(inc, 0)}, which puts him in a 12% bracket. A 22% bracket begins at @{money(top, 0)}. He fears that a raise of @{money(up, 0)} would leave him worse off. Counting only this income tax, how much of the raise would he **keep**?
        number:
          answer: up - extra
          unit: $
          slips:
            - value: up * 0.78
              why: That taxes the whole raise at 22%, but its first @{money(low, 0)} still fits in the 12% bracket.
            - value: up * 0.88
              why: That taxes the whole raise at 12%, but @{money(high, 0)} of it lands above the line.
            - value: 0.78 * (inc + up) - 0.88 * inc
              why: That moves all his income to the 22% rate, which is Ben's own mistake. The tax on his old income does not change.
            - value: extra
              why: That is the extra tax. He keeps the rest of the raise.
        verify: 'near(answer, sumOf(f(k) = (inc + 100 * k <= top ? 88 : 78), 1, up / 100))'
        steps:
          - title: Find the room left in his current bracket
            text: |
              The raise stacks on top of his old income, whose tax stays as it was.
              $$@{money(top, 0)} - @{money(inc, 0)} = @{money(low, 0)}$$
              The other @{money(high, 0)} of the raise goes into the 22% bracket.
          - title: Tax the two parts of the raise
            text: |
              His marginal rate changes partway through it.
              $$\begin{aligned} 0.12 \times @{money(low, 0)} &= @{money(0.12 * low, 0)} \\ 0.22 \times @{money(high, 0)} &= @{money(0.22 * high, 0)} \end{aligned}$$
          - title: Take the extra tax from the raise
            text: |
              His tax goes up by @{money(extra, 0)}, far less than his pay does.
              $$@{money(up, 0)} - @{money(extra, 0)} = @{money(up - extra, 0)}$$
        takeaway: Crossing a bracket line raises the tax only on the dollars above the line.
      - id: income-from-tax
        title: Working back from a tax bill
        skill: 3
        kind: chain
        variants:
          - {tax: 5100, ded: 14000}
          - {tax: 6700, ded: 12000}
          - {tax: 3900, ded: 13000}
        let:
          slice: (tax - 1500) * 5
          inc: 15000 + slice
        prompt: |
          Iris's only income is her salary. After a standard deduction of @{money(ded, 0)}, these brackets gave her an income tax of @{money(tax, 0)}. What is her salary?

          | Taxable income | Rate |
          |---|--:|
          | Up to \$15,000 | 10% |
          | \$15,000 to \$45,000 | 20% |
          | Over \$45,000 | 30% |
        number:
          answer: inc + ded
          unit: $
          slips:
            - value: inc
              why: That is her taxable income. Her salary also includes the @{money(ded, 0)} that was deducted.
            - value: tax * 5 + ded
              why: That divides the whole tax by 20%, but \$1,500 of it came from income taxed at 10%.
            - value: slice + ded
              why: That leaves out the \$15,000 of income that fills the first bracket.
        verify: x = answer - ded; near(0.1 * (x + max(0, x - 15000) + max(0, x - 45000)), tax)
        steps:
          - title: Find which bracket her tax reaches
            text: |
              A full first bracket gives \$1,500 of tax. A full second one, \$30,000 wide, would add \$6,000 for a total of \$7,500. Her @{money(tax, 0)} lies between, so her income ends in the 20% bracket.
          - title: Turn that bracket's tax back into income
            text: |
              The tax beyond the first \$1,500 is 20% of the slice in the second bracket.
              $$\frac{@{money(tax, 0)} - \$1{,}500}{0.20} = @{money(slice, 0)}$$
          - title: Stack the layers of her salary
            text: |
              The two slices make up her taxable income.
              $$\$15{,}000 + @{money(slice, 0)} = @{money(inc, 0)}$$
              She also earned the amount that the deduction kept from being taxed.
              $$@{money(inc, 0)} + @{money(ded, 0)} = @{money(inc + ded, 0)}$$
        takeaway: To undo a bracket calculation, peel off the tax from the full brackets before dividing by a rate.
  - id: filing-a-return
    title: Deductions, Credits and Refunds
    cards:
      - title: A deduction is not a credit
        text: |
          A **deduction** lowers your taxable income before the brackets are applied, so it saves its size times your marginal rate. A **credit** comes off the tax itself, dollar for dollar.

          At a 20% marginal rate, a \$500 credit saves \$500, but a \$500 deduction saves only
          $$0.20 \times \$500 = \$100$$
          A **nonrefundable** credit can bring your tax down to zero and no further. A **refundable** credit can go past zero, and the excess is paid to you.
      - title: Standard or itemized
        text: |
          You may take the standard deduction, or **itemize** by listing certain costs, such as mortgage interest. You cannot do both, so you take the larger.

          If the standard deduction is \$12,000 and your list adds up to \$12,800, itemizing lowers your taxable income by only \$800 more than you would get anyway. At a 20% marginal rate, the whole list saves
          $$0.20 \times \$800 = \$160$$
      - title: Settling up
        text: |
          The income tax withheld from your paychecks is only an estimate. A **tax return** finds the true figure: take deductions from income, apply the brackets, then subtract credits. Last, compare that tax with what you have already paid.

          If your tax is \$3,100 and \$3,500 was withheld, you get a **refund**.
          $$\$3{,}500 - \$3{,}100 = \$400$$
          Had only \$2,900 been withheld, you would have a **balance due** of \$200. A refund of withholding is your own money coming back, and you can ask your employer to withhold more or less.
    problems:
      - id: return-in-order
        title: The path through a tax return
        skill: 6
        kind: recall
        prompt: |
          Kai has wages, bank interest, a deduction and a nonrefundable credit. Put the stages of his tax return in order, so that each one uses the result of the one before.
        order:
          - text: Add up wages and interest
            why: Everything else on the return is figured from his total income.
          - text: Subtract the deduction
            why: A deduction comes off total income and leaves taxable income.
          - text: Apply the tax brackets
            why: The brackets need taxable income, and they turn it into a tax.
          - text: Subtract the credit
            why: A credit comes off the tax, so the tax has to be known.
          - text: Compare with tax withheld
            why: Only the tax after credits shows whether he prepaid too much or too little.
        steps:
          - title: Separate what acts on income from what acts on tax
            text: |
              Wages, interest and the deduction all help to set taxable income. The credit and the withholding are both measured against tax.
          - title: Find the stage that links the two groups
            text: |
              The brackets turn income into tax. So the income is totaled and the deduction removed before them, and the credit comes after them.
          - title: Decide when the prepayments count
            text: |
              Withholding does not change how much tax he owes for the year. It is money already paid, so it is compared with the finished figure.
        takeaway: Deductions come before the brackets, credits after them, and withholding settles the bill.
      - id: refund-or-due
        title: Settling a year's tax
        skill: 6
        variants:
          - {each: 180, tax: 4900, credit: 600}
          - {each: 140, tax: 4750, credit: 500}
          - {each: 210, tax: 5700, credit: 1000}
        let:
          paid: 26 * each
          owed: tax - credit
          back: paid - owed
        prompt: |
          Lucia had \$@{each} of income tax withheld from each of her 26 paychecks. Her return shows a tax of @{money(tax, 0)} before credits, and she qualifies for a credit of @{money(credit, 0)}. How does her return come out?
        choice:
          show: '@{it > 0 ? "Refund" : "Balance due"} of @{money(abs(it), 0)}'
          right: {value: back}
          wrong:
            - value: -back
              why: That reads the gap backward. A refund comes only when more was withheld than the final tax.
            - value: paid - tax
              why: That compares her withholding with the tax before the @{money(credit, 0)} credit is taken off.
            - value: credit
              why: That treats the credit as a separate check. It lowers her tax, which must still be compared with what was withheld.
        verify: near(iterate(f(bill) = bill - each, tax, 26) + answer, credit)
        steps:
          - title: Total what she has already paid
            text: |
              Each paycheck sent in a prepayment toward the year's tax.
              $$26 \times \$@{each} = @{money(paid, 0)}$$
          - title: Find her final tax
            text: |
              The credit lowers the tax by its full amount.
              $$@{money(tax, 0)} - @{money(credit, 0)} = @{money(owed, 0)}$$
          - title: See which is larger
            text: |
              She prepaid @{back > 0 ? "more" : "less"} than her final tax, so @{back > 0 ? "the difference comes back as a refund" : "the difference is a balance due"}.
              $$@{money(max(paid, owed), 0)} - @{money(min(paid, owed), 0)} = @{money(abs(back), 0)}$$
        takeaway: A refund or balance due is just the gap between what you prepaid and your tax after credits.
      - id: deduction-or-credit
        title: Choosing between two tax breaks
        skill: 5
        variants:
          - {ded: 2500, credit: 700, r: 22}
          - {ded: 4000, credit: 750, r: 24}
          - {ded: 3000, credit: 600, r: 12}
        let:
          saved: ded * r / 100
        prompt: |
          For the same tuition bill, Hugo may claim either a deduction of @{money(ded, 0)} or a credit of @{money(credit, 0)}. His marginal rate is @{r}% with or without the deduction, and his tax is large enough to use the whole credit. Which saves him more tax, and by how much?
        choice:
          show: 'The @{it > 0 ? "credit" : "deduction"}, by @{money(abs(it), 0)}'
          right: {value: credit - saved}
          wrong:
            - value: credit - ded
              why: That compares the face amounts, but each dollar deducted saves only @{r} cents of tax.
            - value: (credit - ded) * r / 100
              why: That multiplies the credit by his tax rate too. A credit comes off the tax in full.
            - value: credit - (ded - saved)
              why: That values the deduction at @{100 - r}%, the share of income he keeps. It saves the @{r}% that he would have paid.
        verify: bill(x) = 1000 + (x - 10000) * r / 100; near(bill(50000 - ded) - answer, bill(50000) - credit)
        steps:
          - title: Turn the deduction into tax saved
            text: |
              It removes @{money(ded, 0)} from the top of his income, where each dollar is taxed at @{r}%.
              $$@{r / 100} \times @{money(ded, 0)} = @{money(saved, 0)}$$
          - title: Find what the credit saves
            text: |
              A credit is subtracted after the tax has been figured, so his rate plays no part. It saves the full @{money(credit, 0)}.
          - title: Compare the savings
            text: |
              Both are now in dollars of tax, and the @{credit > saved ? "credit" : "deduction"} saves more.
              $$@{money(max(credit, saved), 0)} - @{money(min(credit, saved), 0)} = @{money(abs(credit - saved), 0)}$$
        takeaway: Multiply a deduction by your marginal rate before comparing it with a credit.
      - id: two-kinds-of-credit
        title: A small tax bill and two credits
        skill: 6
        kind: chain
        variants:
          - {tax: 700, plain: 1000, full: 600, paid: 450}
          - {tax: 1100, plain: 1500, full: 900, paid: 820}
          - {tax: 350, plain: 500, full: 400, paid: 280}
        prompt: |
          Zoe's income tax before credits is @{money(tax, 0)}. She applies a **nonrefundable** credit of @{money(plain, 0)} first, and then a fully **refundable** credit of @{money(full, 0)}. During the year, @{money(paid, 0)} of income tax was withheld from her pay. How large is her refund?
        number:
          answer: full + paid
          unit: $
          slips:
            - value: full + paid + plain - tax
              why: That pays out the unused @{money(plain - tax, 0)} of the nonrefundable credit, which can only bring her tax to zero.
            - value: paid
              why: That stops both credits at zero. A refundable credit is paid even when no tax is left to cancel.
            - value: full
              why: That forgets the @{money(paid, 0)} she prepaid toward a tax that turned out to be zero.
        verify: left = iterate(f(bill) = max(0, bill - 50), tax, plain / 50); near(paid - answer, left - full)
        steps:
          - title: See how much of the first credit she can use
            text: |
              A nonrefundable credit stops when the tax reaches zero. It cancels all @{money(tax, 0)} of her tax, and its other @{money(plain - tax, 0)} adds nothing to this refund.
          - title: Apply the refundable credit
            text: |
              There is no tax left for it to cancel, so the whole @{money(full, 0)} is paid to her.
          - title: Return what she prepaid
            text: |
              With no tax to cover, all her withholding comes back as well.
              $$@{money(full, 0)} + @{money(paid, 0)} = @{money(full + paid, 0)}$$
        takeaway: A nonrefundable credit is worth no more than your tax, while a refundable one is worth its full amount.
      - id: itemizing-gain
        title: What mortgage interest really saves
        skill: 5
        kind: chain
        variants:
          - {flat: 15000, other: 7000, home: 11000, r: 22}
          - {flat: 16000, other: 8500, home: 12000, r: 24}
          - {flat: 14000, other: 6000, home: 9500, r: 12}
        let:
          gain: other + home - flat
        prompt: |
          Wes takes either a standard deduction of @{money(flat, 0)} or his itemized deductions, whichever is larger. He can itemize @{money(home, 0)} of mortgage interest and @{money(other, 0)} of other costs. His marginal rate stays at @{r}% throughout. How much lower is his tax than it would be without the mortgage interest?
        number:
          answer: gain * r / 100
          unit: $
          slips:
            - value: home * r / 100
              why: That counts all the interest as an extra deduction. Its first @{money(flat - other, 0)} only brings him level with the standard deduction.
            - value: gain
              why: That is the drop in his taxable income. His tax falls by @{r}% of it.
            - value: (home + other) * r / 100
              why: That compares itemizing with having no deduction, but he could always take the standard one.
        verify: bill(items) = min([90000 - flat, 90000 - items]) * r / 100; near(bill(other) - answer, bill(other + home))
        steps:
          - title: Find the deduction he would take without the interest
            text: |
              His other costs come to only @{money(other, 0)}, so he would take the standard @{money(flat, 0)}.
          - title: Find the deduction with the interest
            text: |
              The list now beats the standard amount, so he itemizes.
              $$@{money(other, 0)} + @{money(home, 0)} = @{money(other + home, 0)}$$
          - title: Measure the extra deduction
            text: |
              Itemizing means giving up the standard deduction, so only the excess is a gain.
              $$@{money(other + home, 0)} - @{money(flat, 0)} = @{money(gain, 0)}$$
          - title: Convert it to tax
            text: |
              Those dollars would have been taxed at his marginal rate.
              $$@{r / 100} \times @{money(gain, 0)} = @{money(gain * r / 100, 0)}$$
        takeaway: Itemized costs save tax only to the extent that their total passes the standard deduction.
