skills:
  - Size a change in spending or taxes to close an output gap
  - Allow for automatic stabilizers and crowding out
  - Project the ratio of debt to GDP
  - Predict how a central bank's tools move short-term rates
  - Trace a rate change through to output and prices
  - Set a policy rate with a Taylor rule
lessons:
  - id: fiscal-policy
    title: Spending and Taxes
    cards:
      - title: Two fiscal multipliers
        text: |
          **Fiscal policy** uses government purchases, taxes and transfers to move aggregate demand. With fixed prices, lump-sum taxes and no trade, each dollar of purchases adds $1/(1 - MPC)$ to output, where MPC is the marginal propensity to consume.

          A tax cut or transfer does less, because part of it is saved before anything is bought. Each dollar adds
          $$\frac{MPC}{1 - MPC}$$
          With an MPC of 0.9, the multipliers are 10 and 9. A \$90 billion shortfall needs \$9 billion of purchases, or a \$10 billion tax cut.
      - title: The budget reacts by itself
        text: |
          In a recession, tax revenue falls and benefit payments rise with no new law. These **automatic stabilizers** support spending, and in a boom they restrain it. A change that needs a new decision is **discretionary**.

          To judge policy, find what the deficit would be at potential output. This is the **structural deficit**. If the actual deficit is \$50 billion, and a slump accounts for \$30 billion of it, the structural deficit is \$20 billion.
      - title: Crowding out
        text: |
          A government that borrows more competes with firms for savers' funds. The interest rate rises, which draws out some extra saving but also cancels some private investment. This **crowding out** offsets part of a stimulus. The graph adds the borrowing to the demand for funds. Taking it out of national saving, as a leftward shift of supply, gives the same rate and investment.

          If \$10 billion of purchases displaces \$4 billion of investment, only the net \$6 billion is multiplied. The effect is small in a deep slump, when rates barely rise, and greatest near potential output.
        figures:
          - alt: Government borrowing shifts the demand for funds right along a rising supply curve, to a higher interest rate.
            plot: |
              x 0..11 "Loanable funds" bare
              y 0..10 "Interest rate" bare
              axes nogrid height=150
              line 1,7 7,1 "D_1" at=6.5
              line 3,9 10,2 "D_2" dashed at=9.5
              line 1,1 9,9 "S" at=8.5
              point 4,4
              point 6,6
    problems:
      - id: automatic-or-chosen
        title: Four changes in a budget
        skill: 2
        prompt: |
          Match each change in a government's budget to its kind and its effect on aggregate demand.
        match:
          - left: More people claim jobless benefits
            right: Automatic, supports demand
            why: Existing rules replace part of the pay that was lost.
          - left: Rising profits swell tax receipts
            right: Automatic, restrains demand
            why: Unchanged tax rates take more as incomes grow.
          - left: Lawmakers extend jobless benefits
            right: Discretionary, supports demand
            why: It adds to incomes, but only because the rules were changed.
          - left: Lawmakers cancel a rail project
            right: Discretionary, restrains demand
            why: A new decision cuts government purchases.
        steps:
          - title: Ask whether any rule had to change
            text: |
              New claims and higher receipts follow from laws already in place. Extending benefits and canceling a project each take a vote.
          - title: Follow the money going out
            text: |
              Both changes in benefits put more in households' hands, so they support spending.
          - title: Follow the money held back
            text: |
              Higher receipts leave the private sector less of its extra income, and the canceled project removes purchases directly.
        takeaway: A stabilizer is automatic when the economy, not a new law, changes the amount paid.
      - id: tax-change-for-gap
        title: A tax change to reach potential
        skill: 1
        variants:
          - {Y: 1880, Z: 2000, c: 0.75}
          - {Y: 3200, Z: 3000, c: 0.8}
          - {Y: 2410, Z: 2500, c: 0.6}
        let:
          g: Z - Y
          k: round(c / (1 - c), 6)
        prompt: |
          Output is \$@{Y} billion and potential output is \$@{Z} billion. The MPC is @{c}. Prices and interest rates are fixed, taxes are lump sums, and there is no trade. Which change in taxes brings output to potential?
        choice:
          show: 'A @{it > 0 ? "rise" : "cut"} of \$@{abs(round(it, 6))} billion'
          right: {value: -g / k}
          wrong:
            - value: -g * (1 - c)
              why: That uses the multiplier for purchases. Part of a tax change falls on saving, so it must be larger.
            - value: -g
              why: That matches the gap dollar for dollar, ignoring the later rounds of spending.
            - value: g / k
              why: That has the right size, but it would double the gap.
        verify: near(Z - Y, iterate(f(y) = c * (y - answer), 0, 200))
        steps:
          - title: Find which way output must move, and how far
            text: |
              Output is \$@{abs(g)} billion @{g > 0 ? "below potential, so taxes must fall" : "above potential, so taxes must rise"}.
          - title: Find the effect of one dollar of tax
            text: |
              It changes the first round of spending by only @{c}, and that is what gets multiplied.
              $$\frac{@{c}}{1 - @{c}} = @{k}$$
          - title: Scale the change to the gap
            text: |
              Each dollar moves output by @{k}, so in billions the @{g > 0 ? "cut" : "rise"} is
              $$\frac{@{abs(g)}}{@{k}} = @{abs(g) / k}$$
        takeaway: Closing a gap takes a larger change in taxes than in government purchases.
      - id: structural-balance
        title: The deficit without the slump
        skill: 2
        variants:
          - {D: 90, g: 200, t: 0.25, b: 0.05}
          - {D: 60, g: 300, t: 0.2, b: 0.08}
          - {D: 170, g: 250, t: 0.3, b: 0.1}
        let:
          A: round((t + b) * g, 6)
        prompt: |
          A government's deficit is \$@{D} billion while output is \$@{g} billion below potential. Each dollar of lost output cuts tax revenue by \$@{fix(t, 2)} and raises benefit payments by \$@{fix(b, 2)}. With the same laws, what would the deficit be at potential output, in billions? Give a surplus as negative.
        number:
          answer: D - A
          slips:
            - value: D - t * g
              why: That restores the lost taxes, but benefit payments would fall too.
            - value: D - (t - b) * g
              why: That sets benefits against taxes. Lower revenue and higher benefits both widen the deficit.
            - value: A
              why: That is the part of the deficit that the slump causes, not the part that would remain.
        verify: near(D, ode(f(y, d) = t + b, 0, answer, g))
        steps:
          - title: Find what a dollar of lost output costs the budget
            text: |
              Less comes in and more goes out, so the two effects add.
              $$@{fix(t, 2)} + @{fix(b, 2)} = @{fix(t + b, 2)}$$
          - title: Apply that to the whole gap
            text: |
              This many billions come from automatic stabilizers.
              $$@{fix(t + b, 2)} \times @{g} = @{A}$$
          - title: Remove the automatic part
            text: |
              $$@{D} - @{A} = @{D - A}$$
              Recovery alone would @{D > A ? "shrink the deficit, but not end it" : "turn the deficit into a surplus"}.
        takeaway: A deficit in a recession overstates how loose the government's own policy is.
      - id: stimulus-with-crowding
        title: A stimulus that lifts interest rates
        skill: 2
        kind: chain
        variants:
          - {G: 50, r: 3, R: 4, c: 0.75}
          - {G: 100, r: 2, R: 4, c: 0.6}
          - {G: 60, r: 3, R: 5, c: 0.8}
        let:
          L: 20 * (R - r)
          k: round(1 / (1 - c), 6)
        prompt: |
          A government borrows to buy \$@{G} billion more. Once everything has adjusted, the interest rate has risen from @{r}% to @{R}%, which affects only investment, as shown. The MPC is @{c}, prices and taxes are fixed, and there is no trade. By how many billions has output risen?
        figures:
          - alt: Investment is 300 billion dollars at a rate of 1 percent, and falls by 20 billion for each extra point.
            plot: |
              x 180..320 "Investment ($ billion)" step=20
              y 0..7 "Interest rate (%)" step=1
              line 200,6 300,1
        number:
          answer: k * (G - L)
          slips:
            - value: k * G
              why: That ignores the investment that the higher rate cancels.
            - value: k * G - L
              why: That subtracts the lost investment once, but it has a multiplier too.
        verify: near(answer, iterate(f(y) = c * y + G + (320 - 20 * R) - (320 - 20 * r), 0, 200))
        steps:
          - title: Read what the higher rate does to firms
            text: |
              Investment falls from @{320 - 20 * r} to @{320 - 20 * R}, so \$@{L} billion is crowded out.
          - title: Find the net new spending
            text: |
              Only this part starts new rounds of income.
              $$@{G} - @{L} = @{G - L}$$
          - title: Multiply it
            text: |
              Households spend @{c} of each round again.
              $$\Delta Y = \frac{@{G - L}}{1 - @{c}} = @{k * (G - L)}$$
        takeaway: Subtract crowded-out investment before applying the multiplier.
      - id: stimulus-with-deficit-cap
        title: Closing a gap under a deficit limit
        skill: 1
        kind: chain
        variants:
          - {g: 200, D: 30, c: 0.8}
          - {g: 160, D: 20, c: 0.75}
          - {g: 120, D: 40, c: 0.6}
        let:
          k: round(1 / (1 - c), 6)
          T: g - k * D
        prompt: |
          Output is \$@{g} billion below potential. The government will raise its purchases, borrowing exactly \$@{D} billion and covering the rest with a new lump-sum tax. The MPC is @{c}. Prices, interest rates and other taxes are fixed, and there is no trade. By how many billions must **purchases** rise to close the gap?
        number:
          answer: D + T
          slips:
            - value: g / k
              why: That would be enough only if all of it were borrowed. The new tax cuts consumption.
            - value: T
              why: That is the part paid for by the tax. The borrowed part is spent too.
        verify: near(g, iterate(f(y) = answer + c * (y - (answer - D)), 0, 200))
        steps:
          - title: Find what the borrowed part achieves
            text: |
              It gets the full multiplier. In billions,
              $$\frac{@{D}}{1 - @{c}} = @{k * D}$$
              That leaves @{T} of the gap.
          - title: Find the effect of a dollar that is taxed and spent
            text: |
              The purchase adds @{k} to output, and the tax removes $@{c} \times @{k} = @{k - 1}$. The net effect is just 1.
          - title: Add the two parts of the spending
            text: |
              The rest of the gap must be filled dollar for dollar.
              $$@{D} + @{T} = @{D + T}$$
        takeaway: In the simple model, purchases paid for by taxes have a multiplier of exactly 1.
  - id: monetary-policy
    title: The Central Bank
    cards:
      - title: Steering the overnight rate
        text: |
          Banks lend reserves to each other overnight. They will not lend for much less than the **interest on reserves** that the central bank pays, or borrow for much more than the **discount rate** at which it lends.

          When reserves are **scarce**, the rate lies between those two. Buying bonds adds reserves and lowers it, and selling bonds raises it.

          When reserves are **ample**, the rate sits on the floor. Modest bond trades then do nothing to it, and the bank steers by changing the interest on reserves.
        figures:
          - alt: The demand for reserves is flat at the discount rate, then slopes down where reserves are scarce, and is flat at the floor where they are ample.
            plot: |
              x 0..10 "Reserves" bare
              y 0..7 "Overnight rate" bare
              axes nogrid height=140
              line 0,5.5 1.5,5.5 5,2 10,2
              text 4.6,4.3 "Scarce"
              text 8,2.8 "Ample"
      - title: From rates to prices
        text: |
          A lower policy rate pulls down the rates on loans. Firms and households borrow and spend more, the multiplier adds to that, and aggregate demand shifts right. Output rises first, and inflation follows. A higher rate does the reverse.

          Spending depends on the **real** rate, which is the nominal rate minus expected inflation. Suppose that each point off the real rate adds \$5 billion of investment, and the multiplier is 2. A cut of 3 points then adds \$30 billion to demand.
    problems:
      - id: tightening-chain
        title: From a rate rise to inflation
        skill: 5
        prompt: |
          A central bank with ample reserves raises the interest that it pays on them. Order the effects so that each causes the next.
        order:
          - text: Banks demand more to lend to each other overnight
            why: They can now earn more by leaving the money at the central bank.
          - text: Mortgages and business loans cost more
            why: Banks pass on their higher cost of short-term funds.
          - text: Orders for homes and equipment fall
            why: Fewer projects are worth financing at the higher rates.
          - text: Firms produce less and hire fewer people
            why: They are responding to the lost orders.
          - text: A slacker job market slows wages and prices
            why: With less hiring, workers win smaller raises.
        steps:
          - title: Start with those who deal with the central bank
            text: |
              No bank lends overnight for less than its reserves earn, so that rate rises, and other loan rates follow.
          - title: Move to spending that depends on credit
            text: |
              Homes and equipment are usually bought with loans. Orders fall, and production falls with them.
          - title: End with what adjusts most slowly
            text: |
              Wages are reset only now and then, so inflation eases after the job market has cooled.
        takeaway: Monetary policy reaches inflation by way of loan rates, spending and output, which takes time.
      - id: reserves-market
        title: A bond trade and the overnight rate
        skill: 4
        variants:
          - {R: 300, act: buys, d: 100, s: 1}
          - {R: 700, act: sells, d: 100, s: -1}
          - {R: 600, act: sells, d: 300, s: -1}
        let:
          N: R + s * d
          r: max(2, 7 - N / 100)
          o: max(2, 7 - R / 100)
        prompt: |
          The graph shows banks' demand for reserves, with its corners on the grid. They hold \$@{R} billion. The central bank then **@{act}** \$@{d} billion of bonds, and leaves its own rates unchanged. What is the new overnight rate?
        figures:
          - alt: Demand is flat at 6 percent up to 100 billion dollars, falls in a straight line to 2 percent at 500 billion, and is flat after that.
            plot: |
              x 0..900 "Reserves ($ billion)" step=100
              y 0..7 "Overnight rate (%)" step=1
              line 0,6 100,6 500,2 900,2
        number:
          answer: r
          unit: '%'
          slips:
            - value: o + d / 100
              why: '@{s > 0 ? "That drains reserves, but the central bank pays for the bonds by creating them" : "That raises the rate from the first dollar drained, but nothing happens while reserves remain ample"}.'
        verify: 'near(answer, 2 + max(0, 500 - (act == "buys" ? R + d : R - d)) * (6 - 2) / (500 - 100))'
        steps:
          - title: Follow the payment for the bonds
            text: |
              @{s > 0 ? "The central bank pays by crediting banks with new reserves" : "Buyers pay the central bank, which takes reserves out of the banks"}.
              $$@{R} @{signed(s * d)} = @{N}$$
          - title: Find that quantity on the demand curve
            text: |
              At \$@{N} billion, reserves are @{N < 500 ? "scarce, on the sloping part" : "still ample, on the flat part"} of the curve.
          - title: Read the rate there
            text: |
              Banks are willing to hold that amount at @{r}%. Before the trade, the rate was @{r == o ? "also " : ""}@{o}%.
        takeaway: Bond trades move the overnight rate only over the range where reserves are scarce.
      - id: tool-for-ample-reserves
        title: Choosing the tool for the job
        skill: 4
        kind: chain
        variants:
          - {p: 6, u: 3, key: raise}
          - {p: 0.5, u: 8, key: cut}
        prompt: |
          Inflation is @{p}% against a 2% target, and unemployment is @{u}% against a natural rate of 5%. Reserves are ample, so the overnight rate equals the 3% paid on reserves. Which action moves that rate the way that the economy needs?
        choice:
          pick: key
          options:
            - id: raise
              text: Raise the interest on reserves
              why: That raises market rates, which would deepen the slump.
            - id: cut
              text: Cut the interest on reserves
              why: That lowers market rates, which would add to the overheating.
            - id: sell
              text: Sell a small amount of bonds
              why: Reserves would still be ample, so the rate would stay on its floor.
            - id: buy
              text: Purchase a small amount of bonds
              why: Extra reserves cannot push the rate below what banks earn by holding them.
        steps:
          - title: Diagnose the economy
            text: |
              Inflation is @{p > 2 ? "above target and unemployment is unusually low, so demand is too strong" : "below target and unemployment is unusually high, so demand is too weak"}. Rates should @{p > 2 ? "rise" : "fall"}.
          - title: Test a change in the quantity of reserves
            text: |
              Banks already hold more than they need, so a few more or fewer leave the overnight rate at 3%.
          - title: Move the floor instead
            text: |
              Paying @{p > 2 ? "more" : "less"} on reserves changes the least that a bank will accept from any other borrower.
        takeaway: With ample reserves, a central bank moves market rates by changing the rate that it pays.
      - id: real-rate-stance
        title: A rate change and expectations
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 5, p: 2, q: 5, key: fallup}
          - {a: 2, b: 1, p: 2, q: -1, key: risedown}
          - {a: 4, b: 7, p: 3, q: 4, key: risedown}
        prompt: |
          Over a year, a central bank moves its policy rate from @{a}% to @{b}%, and loan rates move with it. Expected inflation goes from $@{p}\%$ to $@{q}\%$. Other things being equal, what happens to the real interest rate and to investment?
        choice:
          pick: key
          options:
            - id: fallup
              text: Real rate falls, investment rises
              why: That needs the nominal rate minus expected inflation to shrink, but here it grows.
            - id: risedown
              text: Real rate rises, investment falls
              why: That follows the nominal rate alone. Expected inflation has risen by more.
            - id: riseup
              text: Real rate rises, investment rises
              why: A higher real rate rewards savers, but makes firms less willing to buy new capital.
            - id: falldown
              text: Real rate falls, investment falls
              why: A lower real rate makes more projects worth financing, not fewer.
        verify: 'answer == ((100 + b) / (100 + q) > (100 + a) / (100 + p) ? "risedown" : "fallup")'
        steps:
          - title: Find what borrowing really cost at the start
            text: |
              Inflation erodes the dollars that are repaid, so subtract it. In percent, $@{a} - @{p} = @{a - p}$.
          - title: Find what it really costs now
            text: |
              Use the new rate with the new expectation.
              $$@{b} - @{par(q)} = @{b - q}$$
          - title: Let firms respond to the change
            text: |
              Borrowing is @{b - q > a - p ? "costlier in real terms, so fewer" : "cheaper in real terms, so more"} projects pay for themselves.
        takeaway: Judge whether money has become tighter by the real rate, not the nominal one.
      - id: rate-to-close-gap
        title: The rate that restores demand
        skill: 5
        kind: chain
        variants:
          - {g: 120, c: 0.75, s: 20, r: 5}
          - {g: 200, c: 0.8, s: 16, r: 4}
          - {g: 75, c: 0.6, s: 15, r: 4.5}
        let:
          I: round(g * (1 - c), 6)
        prompt: |
          Output is \$@{g} billion below potential, and the policy rate is @{r}%. Each percentage point off that rate adds \$@{s} billion of investment. The MPC is @{c}. Prices, expected inflation and taxes are fixed, and there is no trade. What policy rate closes the gap?
        number:
          answer: r - I / s
          decimals: 1
          unit: '%'
          slips:
            - value: r - g / s
              why: That makes investment fill the whole gap, with no help from the consumption that it induces.
            - value: I / s
              why: That is the size of the cut, not the new rate.
            - value: r + I / s
              why: That raises the rate, which would lower investment and widen the gap.
        verify: near(g, iterate(f(y) = c * y + s * (r - answer), 0, 200))
        steps:
          - title: Work back from output to the investment needed
            text: |
              The multiplier is $1/(1 - @{c}) = @{g / I}$, so in billions investment must rise by only
              $$\frac{@{g}}{@{g / I}} = @{I}$$
          - title: Work back from investment to the rate
            text: |
              Each point brings @{s} billion, so the cut in points is
              $$\frac{@{I}}{@{s}} = @{I / s}$$
          - title: Apply the cut
            text: |
              Cheaper credit is what raises investment.
              $$@{r}\% - @{I / s}\% = @{r - I / s}\%$$
        takeaway: To size a rate change, run the chain backward from output to investment to the rate.
  - id: rules-and-debt
    title: Rate Rules and Public Debt
    cards:
      - title: A Taylor rule
        text: |
          A **Taylor rule** sets the policy rate $i$ from inflation $\pi$ and the output gap $y$, all in percent. A common one is
          $$i = 2 + \pi + 0.5(\pi - 2) + 0.5y$$
          The first 2 is the neutral real rate, and the second is the inflation target. The gap is output minus potential, as a percentage of potential.

          With 3% inflation and a gap of 1%, the rule gives 6%. Inflation appears twice, so the rate rises by more than inflation does, and the **real** rate goes up.
      - title: Debt against the size of the economy
        text: |
          A **deficit** is one year's borrowing, and the **debt** is the total owed. The deficit is interest on the debt plus the **primary deficit**, which is all other spending minus revenue. If revenue is the larger, there is a **primary surplus**, which goes toward the interest.

          The burden is measured by debt over **nominal** GDP, which grows with both real output and prices. Project the top and bottom separately.

          Suppose that debt grows from 50 to 52 while GDP grows from 100 to 106. Despite the deficit, the ratio falls from 50% to about 49%.
    problems:
      - id: rule-from-levels
        title: The rate that a rule recommends
        skill: 6
        variants:
          - {p: 4, Y: 1960, Z: 2000}
          - {p: 1, Y: 2450, Z: 2500}
          - {p: 5, Y: 3090, Z: 3000}
        let:
          y: 100 * (Y - Z) / Z
          R: 1 + p + 0.5 * (p - 2) + 0.5 * y
        prompt: |
          A central bank sets its rate, in percent, by
          $$i = 1 + \pi + 0.5(\pi - 2) + 0.5y$$
          Here $\pi$ is inflation, and $y$ is output minus potential, as a percentage of potential. Inflation is @{p}%, output is \$@{Y} billion, and potential is \$@{Z} billion. What rate does it set?
        number:
          answer: R
          decimals: 1
          unit: '%'
          slips:
            - value: R - y
              why: That gives the output gap the wrong sign.
            - value: R - p
              why: That is the real rate. The rule adds inflation to get the nominal rate.
        verify: near(answer, 3 + 1.5 * (p - 2) + 50 * (Y / Z - 1))
        steps:
          - title: Put the output gap in percent
            text: |
              Output is @{y < 0 ? "below" : "above"} potential, which calls for a @{y < 0 ? "lower" : "higher"} rate.
              $$\frac{@{Y} - @{Z}}{@{Z}} = @{y}\%$$
          - title: Find the response to each gap
            text: |
              Inflation contributes $0.5(@{p} - 2) = @{0.5 * (p - 2)}$, and output contributes $0.5 \times @{par(y)} = @{y / 2}$.
          - title: Add them to the neutral rate and inflation
            text: |
              In percent, the nominal rate is
              $$1 + @{p} @{signed(0.5 * (p - 2))} @{signed(y / 2)} = @{R}$$
        takeaway: A Taylor rule starts from the neutral real rate plus inflation, and leans against each gap.
      - id: debt-ratio-next-year
        title: Next year's debt ratio
        skill: 3
        variants:
          - {D: 1600, Y: 2000, G: 460, T: 420, r: 5, g: 4}
          - {D: 900, Y: 1500, G: 330, T: 300, r: 4, g: 5}
          - {D: 3000, Y: 2500, G: 500, T: 540, r: 3, g: 6}
        let:
          I: D * r / 100
          N: D + I + G - T
          Z: Y * (100 + g) / 100
        prompt: |
          In billions of dollars, a country ends this year with a debt of @{D} and GDP of @{Y}. Next year, its government collects @{T}, spends @{G} on programs, and also pays @{r}% interest on that debt. Nominal GDP grows @{g}%. What is debt as a percentage of GDP at the end of next year?
        number:
          answer: 100 * N / Z
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * N / Y
              why: That divides the new debt by the old GDP.
            - value: 100 * (N - I) / Z
              why: That leaves out the interest, which must be paid for too.
        verify: near(answer / 100, D / Y * (100 + r) / (100 + g) + (G - T) / (Y + Y * g / 100))
        steps:
          - title: Find the whole deficit
            text: |
              Interest is $@{r / 100} \times @{D} = @{I}$ billion, on top of the programs.
              $$@{G} + @{I} - @{T} = @{N - D}$$
          - title: Update the debt and GDP
            text: |
              The deficit is borrowed, so debt reaches @{N}. GDP grows to $@{Y} \times @{1 + g / 100} = @{Z}$.
          - title: Compare them
            text: |
              $$\frac{@{N}}{@{Z}} \approx @{fix(100 * N / Z, 1)}\%$$
              The ratio was @{100 * D / Y}%, so debt has grown @{N / Z > D / Y ? "faster" : "more slowly"} than GDP.
        takeaway: The debt ratio rises only when debt grows faster than nominal GDP.
      - id: rule-on-a-graph
        title: Does a rule tame inflation
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 9}
          - {a: 4, b: 7}
          - {a: 3, b: 8}
        let:
          d: b - a - 4
        prompt: |
          The graph shows the policy rate that a central bank's rule sets when output is at potential. Inflation, both actual and expected, rises from 2% to 6%. What does the rule do to the **real** interest rate?
        figures:
          - alt: The rule is a straight line, giving a policy rate of @{a} percent at 2 percent inflation, and @{b} percent at 6 percent inflation.
            plot: |
              x 0..7 "Inflation (%)" step=1
              y 0..11 "Policy rate (%)" step=1
              axes height=210
              line 2,@{a} 6,@{b} extend
              point 2,@{a}
              point 6,@{b}
        choice:
          show: 'It @{it > 0 ? "rises" : "falls"} by @{plural(abs(it), "point")}'
          right: {value: d}
          wrong:
            - value: b - a
              why: That is the rise in the nominal rate, before allowing for higher inflation.
            - value: -d
              why: That subtracts the policy rate from inflation, which is the wrong way round.
            - value: b - a + 4
              why: That adds inflation to the nominal rate. Inflation lowers the real cost of a loan.
        verify: near(answer, integrate(f(p) = (b - a) / 4 - 1, 2, 6))
        steps:
          - title: Read the rate at each level of inflation
            text: |
              The rule sets @{a}% at first, and @{b}% afterward.
          - title: Take inflation out of each
            text: |
              In percent, the real rate goes from $@{a} - 2 = @{a - 2}$ to $@{b} - 6 = @{b - 6}$.
          - title: Judge the change
            text: |
              It @{d > 0 ? "rises" : "falls"} by @{plural(abs(d), "point")}. The line's slope is @{d > 0 ? "above 1, so this rule cools spending when inflation rises" : "below 1, so this rule feeds inflation even as it raises rates"}.
        takeaway: A rule restrains inflation only if the policy rate rises more than one for one with it.
      - id: gap-at-zero-rate
        title: When a rule runs out of room
        skill: 6
        kind: chain
        variants:
          - {n: 2, p: 1, w: 0.5}
          - {n: 1, p: 1, w: 0.5}
          - {n: 1.5, p: 3, w: 1.25}
        let:
          R: n + p + 0.5 * (p - 2)
        prompt: |
          With inflation $\pi$ and the output gap $y$ in percent, a central bank follows
          $$i = @{n} + \pi + 0.5(\pi - 2) + @{w}y$$
          It cannot set a rate below zero. Inflation stays at @{p}%. By what percentage can output fall below potential before the rule asks for a negative rate?
        number:
          answer: R / w
          decimals: 1
          unit: '%'
          slips:
            - value: R
              why: That is the rate with no output gap. Each point of gap cuts it by @{w}, not by 1.
            - value: (n + p) / w
              why: That leaves out the response to inflation's distance from its target.
        verify: near(-answer, root(f(y) = n + 1.5 * p - 1 + w * y, -30, 0))
        steps:
          - title: Find the rate with output at potential
            text: |
              This is all the room that the bank has for cuts.
              $$@{n} + @{p} + 0.5(@{p} - 2) = @{R}$$
          - title: Set the rule equal to its lower limit
            text: |
              A negative gap uses up that room.
              $$@{R} + @{w}y = 0$$
          - title: Solve for the gap
            text: |
              $$y = -\frac{@{R}}{@{w}} = -@{R / w}$$
              In a slump deeper than @{R / w}%, the bank cannot cut as far as its rule asks.
        takeaway: Low inflation and a low neutral rate leave a central bank little room to fight a recession.
      - id: surplus-to-hold-ratio
        title: Holding the debt ratio steady
        skill: 3
        kind: chain
        variants:
          - {Y: 2000, d: 120, r: 6, g: 1, p: 2}
          - {Y: 1500, d: 80, r: 3, g: 2, p: 3}
          - {Y: 3000, d: 150, r: 5, g: 1, p: 3}
        let:
          D: Y * d / 100
          I: D * r / 100
          A: D * (g + p) / 100
        prompt: |
          A country's GDP is \$@{Y} billion, and its debt is @{d}% of that. Next year it will pay @{r}% interest on this debt. Real growth will be @{g}% and inflation @{p}%, and you may add them to get nominal growth. What **primary** surplus, in billions, keeps the ratio of debt to GDP unchanged? Give a deficit as negative.
        number:
          answer: I - A
          slips:
            - value: I
              why: That holds the debt itself fixed, so its ratio to a growing GDP would fall.
            - value: I - D * g / 100
              why: That counts only real growth, but inflation raises nominal GDP too.
            - value: Y * (r - g - p) / 100
              why: That applies the rates to GDP. It is the debt that bears interest and is allowed to grow.
        verify: near((Y * d / 100 * (1 + r / 100) - answer) / (Y * (1 + (g + p) / 100)), d / 100)
        steps:
          - title: Find how much the debt may grow
            text: |
              The debt is \$@{D} billion. The ratio holds if it grows at the same @{g + p}% as nominal GDP.
              $$@{(g + p) / 100} \times @{D} = @{A}$$
          - title: Find how much interest alone would add
            text: |
              This is the deficit when the primary budget is balanced.
              $$@{r / 100} \times @{D} = @{I}$$
          - title: Let the primary budget make up the difference
            text: |
              $$@{I} - @{A} = @{I - A}$$
              @{I > A ? "Interest outruns growth, so revenue must exceed other spending" : "Growth outruns interest, so the government can even run a primary deficit"}.
        takeaway: A steady debt ratio needs a primary surplus only when the nominal interest rate exceeds the growth rate of nominal GDP.
