skills:
  - Build a consumer price index and find inflation from it
  - Move dollar amounts between years with a price index
  - Find real interest rates and who gains from surprise inflation
  - Work out unemployment and participation rates
  - Tell frictional, structural and cyclical unemployment apart
  - Link unemployment to the output gap with Okun's law
lessons:
  - id: cost-of-living
    title: Measuring the Cost of Living
    cards:
      - title: Price the same basket each year
        text: |
          The **consumer price index** (CPI) follows the cost of a fixed basket of goods.
          $$\text{CPI} = \frac{\text{cost now}}{\text{base-year cost}} \times 100$$
          If the basket cost \$400 in the base year and costs \$440 now, the CPI is 110. Each good matters in proportion to its share of the basket's cost.

          Because the basket is fixed, the index misses the savings that people make by switching toward goods that have become relatively cheap. This is **substitution bias**.
      - title: Inflation is the index's growth rate
        text: |
          The **inflation rate** is the percentage change in the index from the year before. From 110 to 121 it is
          $$\frac{121 - 110}{110} = 10\%$$
          although the index rose 11 points.

          **Disinflation** is a fall in the inflation rate while it stays positive, so prices still rise, but more slowly. **Deflation** is negative inflation, when the price level itself falls.
      - title: Dollars of different years
        text: |
          To compare amounts from two years, put both in the same year's dollars.
          $$\text{amount} \times \frac{\text{CPI of target year}}{\text{CPI of its own year}}$$
          A \$6 movie ticket from a year when the CPI was 80 equals $6 \times \frac{200}{80} = 15$ dollars when the CPI is 200. If tickets now cost \$12, their **real** price has fallen by $3/15 = 20\%$, although their dollar price has doubled.
    problems:
      - id: old-salary
        title: An old salary in today's dollars
        skill: 2
        variants:
          - {pay: 24000, old: 120, now: 300}
          - {pay: 18000, old: 90, now: 270}
          - {pay: 35000, old: 175, now: 280}
        prompt: |
          A teacher's first salary was @{money(pay, 0)}, in a year when the CPI was @{old}. The CPI is now @{now}. What salary today has the same purchasing power?
        number:
          answer: pay * now / old
          unit: $
          slips:
            - value: pay * old / now
              why: That turns the ratio upside down. Prices have risen, so it takes more dollars today.
            - value: pay * now / 100
              why: That treats the first year as the base year, but its CPI was @{old}, not 100.
            - value: pay * (1 + (now - old) / 100)
              why: That reads a rise of @{now - old} index points as a rise of @{now - old}%.
        verify: near(answer / now, pay / old)
        steps:
          - title: Find how many times higher prices are
            text: |
              The ratio of the indexes compares the cost of one basket in the two years.
              $$\frac{@{now}}{@{old}} = @{now / old}$$
          - title: Scale the salary to match
            text: |
              To buy the same goods, pay must grow by the same factor.
              $$@{money(pay, 0)} \times @{now / old} = @{money(pay * now / old, 0)}$$
          - title: Check in base-year dollars
            text: |
              Dividing each salary by its own CPI and multiplying by 100 gives @{money(pay / old * 100, 0)} both times, so they buy the same.
        takeaway: Multiply by the index of the year you want, and divide by the index of the year you have.
      - id: slowing-index
        title: Describing four years of prices
        skill: 1
        prompt: |
          A country's CPI moves as shown.

          | Year | CPI |
          |---|---|
          | 1 | 100 |
          | 2 | 110 |
          | 3 | 120 |
          | 4 | 130 |

          What is happening to the price level and to the yearly inflation rate?
        choice:
          right: Prices are rising, and inflation is falling
          wrong:
            - text: Prices are rising, and inflation is constant
              why: The index gains 10 points each year, but 10 points is a shrinking percentage of a growing index.
            - text: Prices are rising, and inflation is rising
              why: A rising index means that inflation is positive, not that it is increasing.
            - text: Prices are falling, and inflation is falling
              why: That confuses disinflation with deflation. Prices fall only when the index goes down.
        steps:
          - title: Separate the level from its rate of change
            text: |
              The CPI itself is the price level, and it goes up every year.
          - title: Find each year's percentage change
            text: |
              Each 10-point rise is measured against the year before.
              $$\begin{aligned} 10/100 &= 10\% \\ 10/110 &\approx 9.1\% \\ 10/120 &\approx 8.3\% \end{aligned}$$
          - title: Name the pattern
            text: |
              Inflation stays positive but gets smaller. This is disinflation.
        takeaway: Equal steps in a price index are smaller and smaller rates of inflation.
      - id: basket-inflation
        title: Inflation from a student's basket
        skill: 1
        kind: chain
        variants:
          - {qa: 10, qb: 20, a: [6, 8, 9], b: [2, 2, 3]}
          - {qa: 15, qb: 40, a: [8, 10, 11], b: [2, 3, 3]}
          - {qa: 20, qb: 30, a: [7, 8, 9], b: [2, 3, 3]}
        let:
          c: qa * a + qb * b
          k2: c[2] / c[1] * 100
          k3: c[3] / c[1] * 100
        prompt: |
          A price index uses a fixed basket of @{qa} lunches and @{qb} bus rides. Year 1 is the base year.

          | Year | Lunch | Bus ride |
          |---|---|---|
          | 1 | \$@{a[1]} | \$@{b[1]} |
          | 2 | \$@{a[2]} | \$@{b[2]} |
          | 3 | \$@{a[3]} | \$@{b[3]} |

          What is the inflation rate from Year 2 to Year 3?
        number:
          answer: (k3 - k2) / k2 * 100
          decimals: 1
          unit: '%'
          slips:
            - value: k3 - k2
              why: That is the change in index points. It must still be divided by the Year 2 index.
            - value: k3 - 100
              why: That is the whole rise since the base year, which covers two years.
            - value: (k3 - k2) / k3 * 100
              why: That divides by the later index. A percentage change is measured from the earlier one.
        verify: w = qa * a[2] / (qa * a[2] + qb * b[2]); near(answer / 100, w * (a[3] / a[2] - 1) + (1 - w) * (b[3] / b[2] - 1))
        steps:
          - title: Price the whole basket in each year
            text: |
              The quantities stay fixed. In dollars, Years 1 to 3 cost
              $$\begin{aligned} @{qa}(@{a[1]}) + @{qb}(@{b[1]}) &= @{c[1]} \\ @{qa}(@{a[2]}) + @{qb}(@{b[2]}) &= @{c[2]} \\ @{qa}(@{a[3]}) + @{qb}(@{b[3]}) &= @{c[3]} \end{aligned}$$
          - title: Turn the costs into an index
            text: |
              Compare each with the base year.
              $$\text{CPI}_2 = \frac{@{c[2]}}{@{c[1]}} \times 100 = @{k2}$$
              $$\text{CPI}_3 = \frac{@{c[3]}}{@{c[1]}} \times 100 = @{k3}$$
          - title: Take the percentage change
            text: |
              The period starts in Year 2, so its index goes underneath.
              $$\frac{@{k3} - @{k2}}{@{k2}} = @{fix((k3 - k2) / k2 * 100, 1)}\%$$
        takeaway: Inflation is measured from the previous year's index, not from the base year's 100.
      - id: real-wage-change
        title: What a raise is really worth
        skill: 2
        kind: chain
        variants:
          - {w0: 20, w1: 24, k0: 160, k1: 200}
          - {w0: 15, w1: 27, k0: 140, k1: 210}
          - {w0: 25, w1: 28, k0: 150, k1: 210}
        let:
          need: w0 * k1 / k0
          g: (w1 - need) / need * 100
        prompt: |
          Over some years, a welder's hourly wage goes from \$@{w0} to \$@{w1}, while the CPI goes from @{k0} to @{k1}. By exactly what percentage does her real wage change? Give a fall as a negative number.
        number:
          answer: g
          decimals: 1
          unit: '%'
          slips:
            - value: (w1 / w0 - 1) * 100
              why: That is the change in her dollar wage, before allowing for higher prices.
            - value: (w1 / w0 - k1 / k0) * 100
              why: Subtracting inflation from wage growth is only an approximation, and a poor one for changes this large.
        verify: near((w0 / k0) * (1 + answer / 100), w1 / k1)
        steps:
          - title: Put the old wage in the later year's dollars
            text: |
              This is the wage that would just keep up with prices.
              $$@{w0} \times \frac{@{k1}}{@{k0}} = @{need}$$
          - title: Compare it with what she gets
            text: |
              She earns \$@{w1}, which is \$@{abs(w1 - need)} @{w1 > need ? "more" : "less"} than the \$@{need} that would match her old purchasing power.
          - title: Express the gap as a percentage
            text: |
              Both amounts are now in the same dollars, and \$@{need} stands for where she started.
              $$\frac{@{w1} - @{need}}{@{need}} = @{g}\%$$
        takeaway: A wage rises in real terms only if it grows by a larger factor than the price index.
      - id: substitution-gap
        title: When a shopper switches goods
        skill: 1
        kind: chain
        variants:
          - {qa: 6, qb: 4, p: 5, pa: 8, pb: 6}
          - {qa: 5, qb: 5, p: 4, pa: 6, pb: 5}
          - {qa: 8, qb: 2, p: 10, pa: 15, pb: 11}
        let:
          c0: (qa + qb) * p
          c1: qa * pa + qb * pb
          c2: (qa + qb) * pb
          f: round((c1 / c0 - 1) * 100, 8)
          t: round((c2 / c0 - 1) * 100, 8)
        prompt: |
          Omar likes a pound of chicken exactly as much as a pound of turkey. In the base year both cost \$@{p} a pound, and he buys @{qa} pounds of chicken and @{qb} of turkey. Then chicken rises to \$@{pa} and turkey to \$@{pb}.

          By how many percentage points does an index with his base-year basket overstate the rise in the least he must spend to be equally satisfied?
        number:
          answer: f - t
          slips:
            - value: f
              why: That is the whole rise in the fixed-basket index. Part of it is a true rise in his costs.
            - value: t
              why: That is the true rise in his costs, not the amount by which the index exceeds it.
        verify: near(answer / 100 * (qa + qb) * p, qa * (pa - pb))
        steps:
          - title: Reprice the old basket
            text: |
              It used to cost $@{qa + qb} \times @{p} = @{c0}$ dollars, and now costs $@{qa}(@{pa}) + @{qb}(@{pb}) = @{c1}$. The index reports
              $$\frac{@{c1} - @{c0}}{@{c0}} = @{f}\%$$
          - title: Find the cheapest way to be as well off
            text: |
              Any @{qa + qb} pounds please him equally, so he buys only turkey, for $@{qa + qb} \times @{pb} = @{c2}$ dollars.
              $$\frac{@{c2} - @{c0}}{@{c0}} = @{t}\%$$
          - title: Compare the two rises
            text: |
              The index assumes that he keeps buying the costlier chicken, so it is $@{f} - @{t} = @{f - t}$ points too high.
        takeaway: A fixed basket overstates the cost of living when people can switch to goods whose prices rose less.
  - id: interest-and-jobs
    title: Real Interest and the Labor Force
    cards:
      - title: Interest after inflation
        text: |
          The **nominal** interest rate $i$ says how fast dollars grow. The **real** rate $r$ says how fast their purchasing power grows. With modest inflation $\pi$,
          $$r \approx i - \pi$$
          An account paying 5% while prices rise 2% earns about 3% in real terms. The real rate is negative when prices outrun interest. Income tax usually falls on all the nominal interest, including the part that only makes up for inflation.
      - title: Surprises move wealth
        text: |
          Lenders and borrowers build **expected** inflation into the rate that they agree on. Wanting a real 2% and expecting 4% inflation, they settle on 6%.

          If the rate is fixed and inflation turns out to be 5%, the real rate is only 1%. The borrower repays in cheaper dollars than planned and gains at the lender's expense. Inflation **below** what was expected helps the lender. Inflation that both foresaw helps neither.
      - title: Who counts as unemployed
        text: |
          Adults with any paid job, even part-time, are **employed**. Those without one who are available and have searched in the past four weeks are **unemployed**. The two groups form the **labor force**. Everyone else is outside it, including **discouraged workers** who have stopped looking.

          The **unemployment rate** is the unemployed share of the labor force. The **participation rate** is the labor force's share of all adults.

          With 200 adults, 114 employed and 6 unemployed, the rates are $6/120 = 5\%$ and $120/200 = 60\%$.
    problems:
      - id: survey-rate
        title: Unemployment from a town survey
        skill: 4
        variants:
          - {full: 600, part: 140, look: 60, quit: 40, rest: 360}
          - {full: 390, part: 80, look: 30, quit: 25, rest: 275}
          - {full: 900, part: 192, look: 108, quit: 50, rest: 750}
        let:
          L: full + part + look
        prompt: |
          A survey puts each adult in a town into one group.

          | Group | Adults |
          |---|---|
          | Working full time | @{full} |
          | Working part time | @{part} |
          | No job, available and searching | @{look} |
          | Want a job, gave up searching | @{quit} |
          | Do not want a job | @{rest} |

          What is the official unemployment rate?
        number:
          answer: look / L * 100
          decimals: 1
          unit: '%'
          slips:
            - value: (look + quit) / (L + quit) * 100
              why: That counts discouraged workers. Without a recent search, they are outside the labor force.
            - value: look / (L + quit + rest) * 100
              why: That divides by all adults. The rate is a share of the labor force only.
            - value: look / (full + part) * 100
              why: That divides by the employed. The labor force includes the unemployed as well.
        verify: near((1 - answer / 100) / (answer / 100), (full + part) / look)
        steps:
          - title: Sort the groups by work and search
            text: |
              Part-time workers have jobs, so $@{full} + @{part} = @{full + part}$ people are employed. Of those without work, only the @{look} who are searching count as unemployed.
          - title: Build the labor force
            text: |
              The two groups that are not searching stay out of it.
              $$@{full + part} + @{look} = @{L}$$
          - title: Take the unemployed share
            text: |
              The rate compares job seekers with everyone working or seeking work.
              $$\frac{@{look}}{@{L}} = @{fix(look / L * 100, 1)}\%$$
        takeaway: To count as unemployed, a person without a job must be looking for one.
      - id: surprise-on-a-loan
        title: A fixed-rate loan meets actual inflation
        skill: 3
        kind: chain
        variants:
          - {nom: 7, want: 3, k0: 200, k1: 212, key: borrower}
          - {nom: 8, want: 2, k0: 150, k1: 156, key: lender}
          - {nom: 6, want: 2, k0: 250, k1: 260, key: neither}
        let:
          act: (k1 - k0) / k0 * 100
        prompt: |
          A bank lends to a farmer for a year at a fixed @{nom}%. Both expect this to give a real interest rate of @{want}%. During the year, the CPI goes from @{k0} to @{k1}.

          Take the real rate as the nominal rate minus inflation. Compared with what they expected, who gains on the loan?
        choice:
          pick: key
          options:
            - id: borrower
              text: The farmer, at the bank's expense
              why: A borrower gains only when inflation exceeds what was expected. They expected @{nom - want}% and got @{act}%.
            - id: lender
              text: The bank, at the farmer's expense
              why: The bank earns a real @{nom - act}%, which is no more than the @{want}% that it planned on.
            - id: neither
              text: Neither the farmer nor the bank
              why: The dollars repaid are fixed, but their purchasing power is not what the two expected.
            - id: both
              text: Both the farmer and the bank
              why: The real interest that one pays is what the other receives, so both cannot come out ahead.
        verify: 'planned = k0 * (100 + nom - want) / 100; answer == (near(k1, planned) ? "neither" : k1 > planned ? "borrower" : "lender")'
        steps:
          - title: Recover the inflation that they expected
            text: |
              The agreed rate is the planned real rate plus expected inflation, so they expected $@{nom}\% - @{want}\% = @{nom - want}\%$.
          - title: Find the inflation that occurred
            text: |
              It is the percentage change in the CPI.
              $$\frac{@{k1} - @{k0}}{@{k0}} = @{act}\%$$
          - title: Compare the actual real rate with the plan
            text: |
              The real rate turns out to be $@{nom}\% - @{act}\% = @{nom - act}\%$, against a planned @{want}%. @{key == "borrower" ? "The farmer gives up less purchasing power than planned, and the bank receives less." : key == "lender" ? "The bank receives more purchasing power than planned, and the farmer gives up more." : "The inflation was fully built into the rate, so neither side gains."}
        takeaway: It is the surprise in inflation, not inflation itself, that moves wealth between borrower and lender.
      - id: after-tax-real-return
        title: A saver's return after tax and inflation
        skill: 3
        kind: chain
        variants:
          - {nom: 8, tax: 25, inf: 5}
          - {nom: 10, tax: 30, inf: 8}
          - {nom: 5, tax: 20, inf: 2}
        let:
          kept: nom * (100 - tax) / 100
        prompt: |
          A savings account pays @{nom}% a year, and all interest is taxed at @{tax}%. Inflation is @{inf}%. What is the after-tax real interest rate? Use the approximation that a real rate is a nominal rate minus inflation.
        number:
          answer: kept - inf
          decimals: 1
          unit: '%'
          slips:
            - value: (nom - inf) * (1 - tax / 100)
              why: That taxes only the real interest. The tax falls on the full @{nom}%.
            - value: nom - inf
              why: That is the real rate before tax.
        verify: interest = 1000 * nom / 100; near(1000 + interest - interest * tax / 100, 1000 + 10 * inf + 10 * answer)
        steps:
          - title: Decide what the tax is charged on
            text: |
              It applies to every dollar of interest, whatever prices do, so it takes
              $$@{tax / 100} \times @{nom}\% = @{nom - kept}\%$$
              of the balance.
          - title: Find how fast the saver's dollars grow
            text: |
              The after-tax nominal rate is $@{nom}\% - @{nom - kept}\% = @{kept}\%$.
          - title: Allow for rising prices
            text: |
              $$r \approx @{kept}\% - @{inf}\% = @{kept - inf}\%$$
              The saver @{kept > inf ? "gains" : "loses"} about @{abs(kept - inf)}% of purchasing power a year.
        takeaway: Take tax off the nominal rate first, and subtract inflation afterward.
      - id: giving-up-search
        title: Two rates after a change in status
        skill: 4
        variants:
          - {event: 20 unemployed people give up looking for work, E: 540, U: 40, key: dd}
          - {event: 20 unemployed people take part-time jobs, E: 560, U: 40, key: ds}
          - {event: 20 retirees go straight into paid jobs, E: 560, U: 60, key: du}
          - {event: 20 workers retire and are not replaced, E: 520, U: 60, key: ud}
        prompt: |
          A town has 1,000 adults, of whom 540 are employed and 60 are unemployed. Then @{event}. What happens to the unemployment rate and the participation rate?
        choice:
          pick: key
          options:
            - id: dd
              text: Unemployment falls; participation falls
              why: That pattern needs job seekers to leave the labor force, and none does here.
            - id: ds
              text: Unemployment falls; participation holds
              why: Participation holds only if the labor force stays at 600, but it becomes @{E + U}.
            - id: du
              text: Unemployment falls; participation rises
              why: Participation rises only when people enter from outside the labor force, and nobody does here.
            - id: ud
              text: Unemployment rises; participation falls
              why: The unemployed are now @{U} of a labor force of @{E + U}, which is below the original 10%.
            - id: ss
              text: Unemployment holds; participation holds
              why: The unemployment rate was 60 out of 600 and is now @{U} out of @{E + U}, a different share.
        verify: 'answer == (U * 540 > 60 * E ? "ud" : E + U < 600 ? "dd" : E + U == 600 ? "ds" : "du")'
        steps:
          - title: Find both rates before the change
            text: |
              The labor force is $540 + 60 = 600$, so unemployment is $60/600 = 10\%$ and participation is $600/1000 = 60\%$.
          - title: Move the 20 people to their new group
            text: |
              There are now @{E} employed and @{U} unemployed, which makes a labor force of @{E + U}. There are still 1,000 adults.
          - title: Work out both rates again
            text: |
              Unemployment is now
              $$\frac{@{U}}{@{E + U}} \approx @{fix(U / (E + U) * 100, 1)}\%$$
              and participation is
              $$\frac{@{E + U}}{1000} = @{(E + U) / 10}\%$$
        takeaway: The unemployment rate moves when people enter or leave the labor force, so read it beside participation.
      - id: jobs-needed
        title: Jobs needed to reach a target
        skill: 4
        kind: chain
        variants:
          - {N: 50000, p0: 60, u0: 10, p1: 64, u1: 5}
          - {N: 80000, p0: 60, u0: 8, p1: 65, u1: 4}
          - {N: 40000, p0: 65, u0: 9, p1: 70, u1: 6}
        let:
          L0: N * p0 / 100
          L1: N * p1 / 100
          E0: L0 * (100 - u0) / 100
          E1: L1 * (100 - u1) / 100
        prompt: |
          A county has @{commas(N)} adults, a participation rate of @{p0}% and an unemployment rate of @{u0}%. A recovery will draw people into the labor force and lift participation to @{p1}%, with no change in population.

          How many more people must be employed for the unemployment rate to end at @{u1}%?
        number:
          answer: E1 - E0
          slips:
            - value: L0 * (u0 - u1) / 100
              why: That keeps the labor force at its old size. Most of the newcomers need jobs too.
            - value: L0 * u0 / 100 - L1 * u1 / 100
              why: That is the fall in the number unemployed. Employment must also absorb the growth of the labor force.
            - value: L1 - L0
              why: That employs only as many people as have joined, leaving the number unemployed as it was.
        verify: seekers = N * p0 * u0 / 10000 + N * (p1 - p0) / 100 - answer; near(seekers / (N * p1 / 100), u1 / 100)
        steps:
          - title: Find the labor force at each date
            text: |
              Participation is a share of all adults.
              $$@{p0 / 100} \times @{commas(N)} = @{commas(L0)}$$
              $$@{p1 / 100} \times @{commas(N)} = @{commas(L1)}$$
          - title: Find employment at each date
            text: |
              The employed are @{100 - u0}% of the labor force now, and must be @{100 - u1}% of it later.
              $$@{(100 - u0) / 100} \times @{commas(L0)} = @{commas(E0)}$$
              $$@{(100 - u1) / 100} \times @{commas(L1)} = @{commas(E1)}$$
          - title: Take the difference
            text: |
              This many more people need work, counting both newcomers and earlier job seekers.
              $$@{commas(E1)} - @{commas(E0)} = @{commas(E1 - E0)}$$
        takeaway: When participation rises, it takes many more jobs to bring the unemployment rate down.
  - id: unemployment-and-output
    title: Unemployment and Lost Output
    cards:
      - title: Three reasons to be out of work
        text: |
          **Frictional** unemployment is the time it takes to find a suitable job that already exists.

          **Structural** unemployment is a lasting mismatch. Workers have the wrong skills or live in the wrong place, or wages are held above the level at which all could be hired.

          **Cyclical** unemployment comes from weak spending across the economy, and goes away when spending recovers.

          Each has its own remedy: better job information, retraining or relocation, and higher total demand.
      - title: The natural rate
        text: |
          Frictional and structural unemployment remain even in good times. Together they make the **natural rate** $u^*$. The rest of the actual rate $u$ is cyclical.
          $$\text{cyclical rate} = u - u^*$$
          With 2% frictional and 3% structural unemployment, an actual rate of 6% includes 1 point of cyclical unemployment. **Full employment** means $u = u^*$, not zero unemployment, and the economy then produces its **potential output** $Y^*$.
      - title: Okun's law
        text: |
          The **output gap** compares actual output with potential.
          $$\text{gap} = \frac{Y - Y^*}{Y^*}$$
          **Okun's law** is a rule of thumb: each point of cyclical unemployment goes with output about 2% below potential.
          $$\text{gap} = -2(u - u^*)$$
          With $u = 6\%$ and $u^* = 5\%$, the gap is $-2\%$. If potential is \$300 billion, actual output is $0.98 \times 300 = 294$ billion. In a boom, unemployment is below the natural rate and the gap is positive.
    problems:
      - id: four-people
        title: Four people without jobs
        skill: 5
        prompt: |
          None of these people has a job.

          - Ana quit to move cities, and is interviewing for several openings in her field.
          - Ben keeps applying for typesetting work, which software has replaced.
          - Cy was let go when a recession cut sales everywhere, and is applying widely.
          - Dee would like a job, but has not looked for a year.

          Match each person to a status.
        match:
          - left: Ana
            right: Frictionally unemployed
            why: Suitable jobs exist, and she only needs time to land one.
          - left: Ben
            right: Structurally unemployed
            why: His skill is no longer wanted, even in a strong economy.
          - left: Cy
            right: Cyclically unemployed
            why: His job went with the fall in total spending and can return with a recovery.
          - left: Dee
            right: Not in the labor force
            why: Without a recent search, she is not counted as unemployed at all.
        steps:
          - title: Check who is searching
            text: |
              Only job seekers count as unemployed, which puts Dee outside the labor force.
          - title: Ask whom a recovery would help
            text: |
              Cy lost work because spending fell across the economy, so his unemployment is cyclical.
          - title: Ask whether suitable jobs exist for the others
            text: |
              Ana has openings to choose from, so hers is frictional. Ben needs a new skill, so his is structural.
        takeaway: Classify unemployment by what would end it, whether time, new skills or a recovery.
      - id: fit-the-remedy
        title: Choosing a remedy from the evidence
        skill: 5
        kind: chain
        prompt: |
          A country's output is at potential, yet thousands of former miners have been job hunting for over two years. Clinics in the same towns widely advertise technician posts, but turn the miners down as unqualified.

          Which policy best targets this unemployment?
        choice:
          right: Paying for courses that certify new skills
          wrong:
            - text: Cutting interest rates to lift total spending
              why: That treats it as cyclical. Output is already at potential, and posts are going unfilled.
            - text: Building a website that lists local vacancies
              why: That treats it as frictional. The miners already know of the posts and have applied.
            - text: Paying unemployment benefits for longer
              why: That eases the hardship, but leaves the miners unqualified for the jobs on offer.
        steps:
          - title: Test for a shortage of spending
            text: |
              With output at potential, cyclical unemployment is zero. Employers want to hire.
          - title: Test for a shortage of information
            text: |
              The miners have found the openings and been rejected, so more search would not produce a match.
          - title: Match the remedy to what remains
            text: |
              Lasting joblessness beside unfilled posts is a mismatch of skills. That is structural, and retraining addresses it.
        takeaway: Vacancies alongside long spells of unemployment point to a structural problem.
      - id: gap-from-rates
        title: The output gap from three rates
        skill: 6
        kind: chain
        variants:
          - {u: 8, fr: 2, st: 3}
          - {u: 3.5, fr: 2, st: 2.5}
          - {u: 6.5, fr: 2.5, st: 1.5}
        let:
          nat: fr + st
        prompt: |
          Unemployment is @{u}%. Economists estimate that at full employment, frictional unemployment would be @{fr}% and structural unemployment @{st}%. Each point of unemployment above the natural rate puts output 2% below potential, and each point under it puts output 2% above.

          What is the output gap? Give output below potential as negative.
        number:
          answer: -2 * (u - nat)
          unit: '%'
          slips:
            - value: -2 * u
              why: That treats all unemployment as cyclical. The natural rate remains even at potential output.
            - value: 2 * (u - nat)
              why: The sign is reversed. Output and unemployment move in opposite directions.
            - value: -2 * (u - fr)
              why: That leaves structural unemployment out of the natural rate.
        verify: near(fr + st - answer / 2, u)
        steps:
          - title: Build the natural rate
            text: |
              Both kinds of unemployment persist at full employment.
              $$u^* = @{fr}\% + @{st}\% = @{nat}\%$$
          - title: Find the cyclical part
            text: |
              Only the departure from the natural rate reflects the business cycle.
              $$@{u}\% - @{nat}\% = @{u - nat}\%$$
          - title: Convert it to output
            text: |
              Output moves twice as far, in the opposite direction.
              $$-2 \times (@{u - nat}\%) = @{-2 * (u - nat)}\%$$
              The economy is producing @{u > nat ? "below" : "above"} its potential.
        takeaway: Okun's law applies to cyclical unemployment only, so subtract the natural rate first.
      - id: unemployment-from-gdp
        title: Unemployment implied by GDP
        skill: 6
        variants:
          - {Y: 1880, P: 2000, nat: 5}
          - {Y: 1440, P: 1500, nat: 4.5}
          - {Y: 816, P: 800, nat: 5.5}
        let:
          gap: (Y - P) * 100 / P
        prompt: |
          Real GDP is \$@{commas(Y)} billion, potential GDP is \$@{commas(P)} billion, and the natural rate of unemployment $u^*$ is @{nat}%. Okun's law gives the output gap, as a percentage of potential, as $-2(u - u^*)$.

          What unemployment rate $u$ does it predict?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: nat - gap / 2}
          wrong:
            - value: nat - 2 * gap
              why: That doubles the output gap. Unemployment moves half as far as output, not twice as far.
            - value: nat - gap
              why: That moves unemployment point for point with output and leaves out the factor of 2.
            - value: nat + gap / 2
              why: That moves unemployment in the same direction as output. They move in opposite directions.
        verify: near(P * (1 - 2 * (answer - nat) / 100), Y)
        steps:
          - title: Express the gap as a share of potential
            text: |
              Okun's law works in percentages, not dollars.
              $$\frac{@{Y} - @{P}}{@{P}} = @{gap}\%$$
          - title: Run Okun's law backward
            text: |
              Dividing the gap by $-2$ gives cyclical unemployment.
              $$u - u^* = \frac{@{gap}\%}{-2} = @{-gap / 2}\%$$
          - title: Bring in the natural rate
            text: |
              The actual rate is the natural rate plus the cyclical part.
              $$u = @{nat}\% @{signed(-gap / 2)}\% = @{nat - gap / 2}\%$$
        takeaway: Going from output to unemployment, halve the gap and reverse its sign.
      - id: output-lost
        title: The dollar cost of a slump
        skill: 6
        kind: chain
        variants:
          - {E: 18, U: 2, nat: 5, Y: 1800}
          - {E: 23, U: 2, nat: 4, Y: 2070}
          - {E: 44, U: 6, nat: 6, Y: 3520}
        let:
          u: U * 100 / (E + U)
          g: 2 * (u - nat)
          P: Y * 100 / (100 - g)
        prompt: |
          In a slump, @{E} million people are employed, @{U} million are unemployed, and real GDP is \$@{commas(Y)} billion. The natural rate of unemployment is @{nat}%. Each point of cyclical unemployment costs 2% of **potential** output.

          How far is GDP below potential, in billions of dollars?
        number:
          answer: P - Y
          slips:
            - value: Y * g / 100
              why: That takes @{g}% of actual GDP. The gap is a share of potential GDP, which is larger.
            - value: P
              why: That is potential GDP itself. The shortfall is its excess over actual GDP.
        verify: near(nat + 50 * answer / (Y + answer), 100 * U / (E + U))
        steps:
          - title: Find the unemployment rate
            text: |
              The labor force includes both groups.
              $$u = \frac{@{U}}{@{E} + @{U}} = @{u}\%$$
          - title: Find the percentage shortfall
            text: |
              Only unemployment above the natural rate costs output.
              $$2 \times (@{u}\% - @{nat}\%) = @{g}\%$$
          - title: Work back to potential output
            text: |
              Actual GDP is the remaining @{100 - g}% of potential, so divide.
              $$Y^* = \frac{@{Y}}{@{(100 - g) / 100}} = @{P}$$
          - title: Subtract what was produced
            text: |
              The slump costs $@{P} - @{Y} = @{P - Y}$ billion dollars of output a year.
        takeaway: The output gap is a percentage of potential output, so find potential before turning it into dollars.
