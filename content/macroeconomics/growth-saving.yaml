skills:
  - Estimate doubling times with the rule of 70
  - Divide growth among capital, labor and productivity
  - Find private, public and national saving
  - Predict interest rates and investment from the market for loanable funds
  - Solve for the steady state of the Solow model
  - Predict the long-run effects of saving, population growth and technology
lessons:
  - id: measuring-growth
    title: How Economies Grow
    cards:
      - title: The rule of 70
        text: |
          Growth compounds, because each year's increase builds on the last. Something growing at $g$ percent a year doubles in about
          $$\frac{70}{g}\ \text{years}$$
          At 7% a year, income doubles in 10 years, and so is 4 times as large after 20 years and 8 times after 30.

          A ratio grows at roughly the top's growth rate minus the bottom's. So GDP per person grows at the rate of GDP minus that of population.
        figures:
          - alt: Income starts at 1 and curves upward through 2 at 10 years, 4 at 20 years and 8 at 30 years.
            plot: |
              x 0..32 "Years" ticks=0,10,20,30
              y 0..10 "Income (start = 1)" step=2
              axes height=130
              fn 2^(x/10)
              point 10,2
              point 20,4
              point 30,8
      - title: Where growth comes from
        text: |
          Output grows through more capital $K$, more labor $L$, or higher **total factor productivity** $A$, which is getting more from the same inputs. **Growth accounting** weights each input's growth by its share of national income.
          $$g_Y = g_A + \alpha g_K + (1 - \alpha) g_L$$
          Here $\alpha$ is capital's share, and labor gets the rest. The weights add to 1, so raising both inputs by 1% raises output by 1%.
      - title: Productivity is the remainder
        text: |
          Productivity cannot be observed directly, so it is measured as the growth that the inputs do not explain.

          Suppose that output grows 3%, capital 2% and labor 1%, and capital's share is 0.4. The inputs contribute
          $$0.4 \times 2 + 0.6 \times 1 = 1.4$$
          percentage points. That leaves $3 - 1.4 = 1.6$ points for productivity. Output per worker grows about $3 - 1 = 2$ percent.
    problems:
      - id: double-per-person
        title: Doubling income per person
        skill: 1
        variants:
          - {g: 5, n: 1.5}
          - {g: 3, n: 1}
          - {g: 7, n: 2}
        prompt: |
          A country's real GDP grows @{g}% a year, and its population grows @{n}% a year. By the rule of 70, about how long does real GDP **per person** take to double?
        number:
          answer: 70 / (g - n)
          decimals: 0
          unit: years
          slips:
            - value: 70 / g
              why: That is the doubling time of total GDP. Some of that growth only provides for extra people.
            - value: 100 / (g - n)
              why: That ignores compounding, as if each year added the same amount as the first.
        verify: near(((100 + g) / (100 + n))^answer, 2, 0.03)
        steps:
          - title: Find the growth rate of the right quantity
            text: |
              Output per person rises only as far as output outpaces population.
              $$@{g}\% - @{n}\% = @{g - n}\%$$
          - title: Divide it into 70
            text: |
              The rule takes the rate in percent, not as a decimal.
              $$\frac{70}{@{g - n}} = @{70 / (g - n)}\ \text{years}$$
          - title: Check by compounding
            text: |
              Growing for that long multiplies income by $@{1 + (g - n) / 100}^{@{70 / (g - n)}} \approx @{fix((1 + (g - n) / 100)^(70 / (g - n)), 2)}$, very nearly 2.
        takeaway: Subtract population growth before using the rule of 70 on living standards.
      - id: rate-from-curve
        title: A growth rate from a graph
        skill: 1
        variants:
          - {T: 40}
          - {T: 50}
          - {T: 70}
        prompt: |
          Real GDP per person grows at a steady percentage rate between the two marked points. Use the rule of 70 to estimate that yearly rate.
        figures:
          - alt: GDP per person curves upward from 10 thousand dollars in year 0 to 40 thousand dollars in year @{T}.
            plot: |
              x 0..80 "Years" step=10
              y 0..50 "GDP per person (thousands)" step=10
              fn 10*4^(x/@{T}) on=0..@{T}
              point 0,10
              point @{T},40
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 140 / T}
          wrong:
            - value: 70 / T
              why: That allows one doubling in @{T} years, but income doubles twice.
            - value: 300 / T
              why: That spreads the 300% rise evenly over the years and ignores compounding.
            - value: 280 / T
              why: That treats a fourfold rise as four doublings. It takes only two.
        verify: near(10 * (1 + answer / 100)^T, 40, 0.03)
        steps:
          - title: Count the doublings
            text: |
              Income goes from 10 to 40 thousand. That is two doublings, from 10 to 20 and from 20 to 40.
          - title: Find the time for one doubling
            text: |
              At a steady rate every doubling takes equally long, here $@{T}/2 = @{T / 2}$ years.
          - title: Turn the rule of 70 around
            text: |
              The rate times the doubling time is about 70.
              $$g \approx \frac{70}{@{T / 2}} = @{140 / T}$$
              Income grows about @{140 / T}% a year.
        takeaway: Count doublings to turn a large rise into a yearly growth rate.
      - id: productivity-residual
        title: The growth that inputs do not explain
        skill: 2
        variants:
          - {gy: 4, gk: 5, gl: 1, a: 0.3}
          - {gy: 6, gk: 8, gl: 2, a: 0.4}
          - {gy: 3, gk: 6, gl: 1, a: 0.3}
        let:
          ck: a * gk
          cl: (1 - a) * gl
        prompt: |
          In one year, output grows @{gy}%, the capital stock @{gk}% and labor @{gl}%. Capital earns @{pct(a)} of national income, and labor earns the rest. By growth accounting, how fast does total factor productivity grow?
        number:
          answer: gy - ck - cl
          decimals: 1
          unit: '%'
          slips:
            - value: gy - gk - gl
              why: That subtracts each input's whole growth rate, without weighting it by its share of income.
            - value: gy - (1 - a) * gk - a * gl
              why: That swaps the weights. Capital's is @{a}.
            - value: ck + cl
              why: That is the growth that the inputs explain. Productivity is what is left.
        verify: near(slope(Y(t) = exp(answer * t / 100) * exp(gk * t / 100)^a * exp(gl * t / 100)^(1 - a), 0), gy / 100, 0.0001)
        steps:
          - title: Weight capital's growth by its share
            text: |
              Capital is only one input, so 1% more of it adds just @{a}% to output. In percentage points,
              $$@{a} \times @{gk} = @{ck}$$
          - title: Do the same for labor
            text: |
              Labor's share is the remaining @{1 - a}.
              $$@{1 - a} \times @{gl} = @{cl}$$
          - title: See how much growth is unexplained
            text: |
              Whatever extra inputs did not produce must come from using them better.
              $$g_A = @{gy} - @{ck} - @{cl} = @{fix(gy - ck - cl, 1)}$$
              Productivity grows @{fix(gy - ck - cl, 1)}%.
        takeaway: Productivity growth is output growth minus the share-weighted growth of the inputs.
      - id: rank-per-worker-growth
        title: Four routes to growth
        skill: 2
        kind: chain
        prompt: |
          The table gives yearly growth in capital $K$, workers $L$ and total factor productivity $A$. Capital's share of income is $\tfrac13$ everywhere.

          | Country | $K$ | $L$ | $A$ |
          |---|---|---|---|
          | Pell | 6% | 0% | 0% |
          | Quor | 3% | 3% | 1.5% |
          | Rusk | 2% | −1% | 2% |
          | Sarn | 7% | 4% | 0% |

          Order the countries by growth of output **per worker**, fastest first.
        order:
          - text: Rusk
            why: It gets 2 points from productivity and 1 from more capital per worker, making 3%.
          - text: Pell
            why: Capital per worker grows 6%, but only a third of that reaches output, making 2%.
          - text: Quor
            why: Its capital only keeps pace with its workers, leaving productivity's 1.5%.
          - text: Sarn
            why: Its total output grows fastest, but capital per worker grows just 3%, which adds 1%.
        verify: g(k, l, a) = (1 + a / 100) * (1 + k / 100)^(1/3) * (1 + l / 100)^(2/3) / (1 + l / 100); g(2, -1, 2) > g(6, 0, 0) and g(6, 0, 0) > g(3, 3, 1.5) and g(3, 3, 1.5) > g(7, 4, 0)
        steps:
          - title: Rewrite growth accounting for one worker
            text: |
              Output per worker grows at $g_Y - g_L$. Subtracting $g_L$ from $g_A + \tfrac13 g_K + \tfrac23 g_L$ leaves
              $$g_A + \tfrac13 (g_K - g_L)$$
          - title: Work it out for each country
            text: |
              In percent a year:

              - Pell: $0 + \tfrac13(6 - 0) = 2$
              - Quor: $1.5 + \tfrac13(3 - 3) = 1.5$
              - Rusk: $2 + \tfrac13(2 + 1) = 3$
              - Sarn: $0 + \tfrac13(7 - 4) = 1$
          - title: Compare the four rates
            text: |
              Rusk leads Pell, Quor and Sarn, even with the slowest capital growth. Productivity counts in full, while capital per worker counts by a third.
        takeaway: Output per worker grows through productivity and capital per worker, not through more workers.
      - id: catching-up
        title: When a poorer country catches up
        skill: 1
        kind: chain
        variants:
          - {poor: 12000, rich: 48000, gp: 5.5, gr: 2}
          - {poor: 7000, rich: 56000, gp: 6, gr: 1}
          - {poor: 15000, rich: 60000, gp: 4, gr: 1.5}
        let:
          d: round(log2(rich / poor))
          t: 70 / (gp - gr)
        prompt: |
          Real GDP per person is @{money(poor, 0)} in Tavia and grows @{gp}% a year. In Ostra it is @{money(rich, 0)} and grows @{gr}% a year. If these rates last, about how long does Tavia take to catch up with Ostra? Use the rule of 70.
        choice:
          show: '@{fix(it, 0)} years'
          right: {value: d * t}
          wrong:
            - value: d * 70 / gp
              why: That reaches Ostra's present income, but Ostra keeps growing in the meantime.
            - value: t
              why: That doubles Tavia's relative income only once, and it needs @{d} doublings.
            - value: rich / poor * t
              why: That treats a ratio of @{rich / poor} as @{rich / poor} doublings. It takes only @{d}.
        verify: near(answer, root(lead(y) = poor * (1 + gp / 100)^y - rich * (1 + gr / 100)^y, 0, 200), 0.05)
        steps:
          - title: Track the ratio of the two incomes
            text: |
              Tavia starts at $\tfrac{1}{@{rich / poor}}$ of Ostra's income. Since $2^@{d} = @{rich / poor}$, that ratio must double @{d} times to reach 1.
          - title: Find how fast the ratio grows
            text: |
              Tavia gains only by the margin between the growth rates.
              $$@{gp}\% - @{gr}\% = @{gp - gr}\%$$
          - title: Add up the doubling times
            text: |
              Each doubling of the ratio takes about $70/@{gp - gr} = @{t}$ years.
              $$@{d} \times @{t} = @{d * t}\ \text{years}$$
        takeaway: Catching up depends on the difference between growth rates, because the target keeps moving.
  - id: saving-and-investment
    title: Saving and Investment
    cards:
      - title: Three kinds of saving
        text: |
          Let $T$ be **net taxes**, which are taxes minus transfers. **Private saving** is $Y - T - C$, the income that households neither hand over nor consume. **Public saving** is $T - G$, and is negative when the budget is in deficit. Their sum is **national saving**:
          $$S = Y - C - G$$
          In a closed economy $Y = C + I + G$, so $S = I$.

          With $Y = 100$, $C = 65$, $T = 15$ and $G = 20$, private saving is 20, public saving is $-5$, and investment is 15.
      - title: The market for loanable funds
        text: |
          National saving **supplies** funds, and firms that want to invest **demand** them. A higher real interest rate rewards saving, and makes fewer projects worth financing. The rate settles where the two are equal.

          If $S = 20 + 5r$ and $I = 60 - 5r$, with $r$ in percent, then $10r = 40$. So the rate is 4%, and 40 is saved and invested.
        figures:
          - alt: An upward-sloping saving line crosses a downward-sloping investment line at funds of 40 and a real interest rate of 4 percent.
            plot: |
              x 0..70 "Loanable funds" step=10
              y 0..8 "Real interest rate (%)" step=2
              line 25,1 55,7 "Saving"
              line 25,7 55,1 "Investment"
              guide 40,4
              point 40,4
      - title: What shifts the curves
        text: |
          More thrift or a smaller budget deficit shifts **supply** to the right, so the rate falls and investment rises. Better profit prospects shift **demand** to the right, so the rate and investment both rise.

          A larger deficit shifts supply left by its own size, if private saving at each rate is unchanged. The rate rises and **crowds out** some investment. The higher rate also draws out more private saving, so investment falls by less than the deficit grew.
    problems:
      - id: three-savings
        title: Saving in the national accounts
        skill: 3
        variants:
          - {Y: 900, C: 560, G: 200, tax: 250, tr: 80}
          - {Y: 1200, C: 780, G: 220, tax: 370, tr: 110}
          - {Y: 700, C: 450, G: 160, tax: 180, tr: 70}
        let:
          T: tax - tr
        prompt: |
          A closed economy has GDP of @{Y}, consumption of @{C} and government purchases of @{G}. The government collects @{tax} in taxes and pays @{tr} in transfers. All are in billions of dollars. Match each quantity to its value.
        match:
          - left: Disposable income
            right: '$@{Y - T}$'
            why: Households have all of GDP as income, less taxes, plus transfers.
          - left: Private saving
            right: '$@{Y - T - C}$'
            why: It is the disposable income left after consumption of @{C}.
          - left: Public saving
            right: '$@{T - G}$'
            why: It is tax revenue less both transfers and purchases.
          - left: Investment
            right: '$@{Y - C - G}$'
            why: In a closed economy it equals private plus public saving.
        verify: (Y - tax + tr - C) + (tax - tr - G) + C + G == Y
        steps:
          - title: Net the transfers against the taxes
            text: |
              Transfers hand some tax back, so $T = @{tax} - @{tr} = @{T}$. Disposable income is $@{Y} - @{T} = @{Y - T}$.
          - title: Find what each sector leaves unspent
            text: |
              Households save $@{Y - T} - @{C} = @{Y - T - C}$. The government saves $@{T} - @{G} = @{T - G}$, a budget @{T > G ? "surplus" : "deficit"}.
          - title: Combine the two
            text: |
              With no borrowing from abroad, national saving is all that can finance investment.
              $$I = @{Y - T - C} @{signed(T - G)} = @{Y - C - G}$$
        takeaway: In a closed economy, investment equals private saving plus public saving.
      - id: infer-the-shift
        title: Working back from rates and investment
        skill: 4
        variants:
          - {rate: rises, qty: rises, key: hope, curve: demand, side: right, cause: Better profit prospects make firms want to borrow more at every rate}
          - {rate: rises, qty: falls, key: deficit, curve: supply, side: left, cause: A larger deficit lowers national saving at every rate}
          - {rate: falls, qty: rises, key: thrift, curve: supply, side: right, cause: Thriftier households raise national saving at every rate}
          - {rate: falls, qty: falls, key: gloom, curve: demand, side: left, cause: Worse profit prospects make firms want to borrow less at every rate}
        prompt: |
          In a closed economy, national saving supplies loanable funds and investment demands them. After one curve shifts, the real interest rate **@{rate}** and the amount invested **@{qty}**. Which event could explain this?
        choice:
          pick: key
          options:
            - id: hope
              text: Firms expect higher profits
              why: That shifts demand to the right, which raises both the rate and investment.
            - id: gloom
              text: Firms expect lower profits
              why: That shifts demand to the left, which lowers both the rate and investment.
            - id: deficit
              text: The budget deficit widens
              why: That shifts supply to the left, which raises the rate and lowers investment.
            - id: thrift
              text: Households become thriftier
              why: That shifts supply to the right, which lowers the rate and raises investment.
        steps:
          - title: Compare the directions of the two changes
            text: |
              A demand shift moves the rate and the quantity the same way, and a supply shift moves them in opposite ways. Here the rate @{rate} and the quantity @{qty}, so @{curve} shifted.
          - title: Use the quantity to tell which way
            text: |
              The quantity follows the curve that moved. It @{qty}, so @{curve} shifted to the @{side}.
          - title: Find an event that does this
            text: |
              @{cause}, which is that shift.
        takeaway: Rate and quantity move together after a demand shift, and apart after a supply shift.
      - id: tax-cut-saving
        title: A budget package and national saving
        skill: 3
        kind: chain
        variants:
          - {cut: 100, less: 30, c: 75}
          - {cut: 60, less: 50, c: 60}
          - {cut: 150, less: 40, c: 80}
        let:
          dC: cut * c / 100
        prompt: |
          A closed economy's government cuts taxes by \$@{cut} billion and cuts its purchases by \$@{less} billion. Households spend @{c}% of the tax cut and save the rest. GDP is unchanged, and saving does not respond to interest rates.

          What is the change in national saving, in billions of dollars? Give a fall as a negative number.
        number:
          answer: (cut - dC) + (less - cut)
          slips:
            - value: less - cut
              why: That is the change in public saving alone. Households save part of the tax cut.
            - value: cut - dC
              why: That is the change in private saving alone. The government's budget changes too.
            - value: -dC
              why: That leaves out the cut in purchases, which adds to public saving.
        verify: S(C, G) = 2000 - C - G; near(answer, S(1200 + cut * c / 100, 400 - less) - S(1200, 400))
        steps:
          - title: Follow the government's budget
            text: |
              It collects @{cut} less and spends @{less} less, so public saving changes by
              $$-@{cut} + @{less} = @{less - cut}$$
          - title: Follow the households' budget
            text: |
              Disposable income rises by @{cut}, and @{100 - c}% of that is saved.
              $$@{(100 - c) / 100} \times @{cut} = @{cut - dC}$$
          - title: Add the two changes
            text: |
              National saving is public plus private saving.
              $$@{less - cut} + @{cut - dC} = @{less - dC}$$
          - title: Check with the uses of output
            text: |
              In $S = Y - C - G$, consumption takes @{dC} more and the government @{less} less, so saving @{less > dC ? "rises" : "falls"} by \$@{abs(less - dC)} billion.
        takeaway: With output fixed, a tax cut lowers national saving only by the part that households spend.
      - id: crowding-out-graph
        title: A deficit on the loanable funds graph
        skill: 4
        kind: chain
        variants:
          - {D: 150}
          - {D: 300}
          - {D: 225}
        let:
          dr: D / 75
        prompt: |
          The graph shows a closed economy's national saving and investment demand while its budget is balanced. The government now runs a deficit of \$@{D} billion. Private saving at each interest rate is unchanged.

          By how many billions of dollars does investment fall?
        figures:
          - alt: Straight saving and investment lines cross at 400 billion dollars and 4 percent. At 8 percent, saving is 500 billion and investment is 200 billion.
            plot: |
              x 0..700 "Funds (billions of dollars)" step=100
              y 0..10 "Real interest rate (%)" step=2
              axes height=190
              line 300,0 537.5,9.5 "Saving"
              line 125,9.5 575,0.5 "Investment"
              point 400,4
              point 500,8
              point 200,8
        number:
          answer: 50 * dr
          slips:
            - value: D
              why: That has investment fall by the whole deficit. The higher rate also draws out more private saving.
            - value: 25 * dr
              why: That is the rise in private saving. Investment makes up the rest of the deficit.
        verify: r = root(excess(z) = 300 + 25 * z - D - (600 - 50 * z), 0, 20); near(400 - answer, 600 - 50 * r)
        steps:
          - title: Read how each side responds to the rate
            text: |
              From 4% to 8%, saving rises from 400 to 500 and investment falls from 400 to 200. So each point adds $100/4 = 25$ to saving and takes $200/4 = 50$ from investment.
          - title: Find the rise in the rate that closes the gap
            text: |
              The deficit shifts the saving line left, leaving funds short by @{D} at 4%. Each point closes $25 + 50 = 75$ of that.
              $$\frac{@{D}}{75} = @{dr}$$
              The rate rises @{dr} points, to @{4 + dr}%.
          - title: Move along the investment line
            text: |
              $$50 \times @{dr} = @{50 * dr}$$
              Investment falls by \$@{50 * dr} billion. Extra private saving covers the other \$@{25 * dr} billion of the deficit.
        takeaway: A deficit is financed partly by extra private saving and partly by investment that is crowded out.
      - id: rate-from-accounts
        title: The interest rate that clears the market
        skill: 4
        kind: chain
        variants:
          - {Y: 1000, T: 200, G: 220, a: 40, c: 0.7, b: 280, d: 20}
          - {Y: 2000, T: 400, G: 350, a: 100, c: 0.75, b: 440, d: 30}
          - {Y: 1500, T: 300, G: 340, a: 60, c: 0.7, b: 420, d: 40}
        let:
          C: round(a + c * (Y - T), 6)
          S: Y - C - G
        prompt: |
          A closed economy produces $Y = @{Y}$, with net taxes $T = @{T}$ and government purchases $G = @{G}$. Consumption and investment are
          $$C = @{a} + @{c}(Y - T)$$
          $$I = @{b} - @{d}r$$
          where $r$ is the real interest rate in percent. What is the equilibrium real interest rate?
        number:
          answer: (b - S) / d
          decimals: 1
          unit: '%'
          slips:
            - value: (b - (Y - T - C)) / d
              why: 'That sets investment equal to private saving alone, leaving out the budget @{T > G ? "surplus" : "deficit"}.'
            - value: (b - (Y - a - c * Y - G)) / d
              why: That bases consumption on all of income. Households spend out of what is left after net taxes.
        verify: near(a + c * (Y - T) + b - d * answer + G, Y)
        steps:
          - title: Find what households consume
            text: |
              Disposable income is $@{Y} - @{T} = @{Y - T}$.
              $$C = @{a} + @{c} \times @{Y - T} = @{C}$$
          - title: Find the supply of funds
            text: |
              National saving is the output that neither households nor government use up.
              $$S = @{Y} - @{C} - @{G} = @{S}$$
          - title: Let the rate match investment to saving
            text: |
              Firms can borrow only what is saved.
              $$@{b} - @{d}r = @{S}$$
              $$r = \frac{@{b} - @{S}}{@{d}} = @{(b - S) / d}$$
              The real interest rate is @{(b - S) / d}%.
        takeaway: The real interest rate adjusts until firms want to invest exactly what the nation saves.
  - id: solow-model
    title: The Solow Model
    cards:
      - title: A race between building and wearing out
        text: |
          In the **Solow model**, output per worker $y$ rises with capital per worker $k$, but by less and less. A share $s$ of output is saved and invested, and the rest is consumed.

          Capital wears out at the rate $\delta$, and a workforce growing at the rate $n$ spreads it thinner. So **break-even investment** is $(\delta + n)k$, and
          $$\Delta k = sy - (\delta + n)k$$
          Capital per worker rises while investment exceeds break-even, and rests at the **steady state** $k^*$.
        figures:
          - alt: A flattening investment curve starts above a straight break-even line and crosses it at the steady state k star.
            plot: |
              x 0..10 "Capital per worker" bare
              y 0..6 "Investment per worker" bare
              axes legend height=140
              fn 1.25*sqrt(x) "Investment"
              fn 0.55*x "Break-even" dashed
              guide 5.165,2.841 "k*"
              point 5.165,2.841
      - title: Solving for the steady state
        text: |
          Set investment equal to break-even investment. With $y = \sqrt{k}$, $s = 0.2$, $\delta = 0.08$ and $n = 0.02$,
          $$0.2\sqrt{k} = 0.1k$$
          Dividing both sides by $0.1\sqrt{k}$ gives $\sqrt{k} = 2$, so $k^* = 4$. Output per worker is then 2, of which 0.4 is invested and 1.6 is consumed. Total output still grows 2% a year, along with the workforce.
      - title: Higher levels, or lasting growth
        text: |
          A higher saving rate lifts the investment curve. Consumption drops at first, and then capital and output per worker climb to a **higher level**, where diminishing returns stop their growth again.

          Faster population growth steepens the break-even line, which lowers steady-state income per worker.

          Better technology raises output directly, and the extra saving then builds more capital. Only **continuing** technological progress keeps income per worker growing forever. The starting amount of capital has no effect on the steady state.
    problems:
      - id: read-solow-diagram
        title: Reading a Solow diagram
        skill: 5
        variants:
          - {k0: 4, key: up}
          - {k0: 25, key: down}
          - {k0: 16, key: stay}
        prompt: |
          The graph shows investment and break-even investment in a Solow economy with fixed technology. Capital per worker is now @{k0}. What does it do over time?
        figures:
          - alt: The investment curve lies above the straight break-even line until they cross at capital of 16 and investment of 4, and lies below it afterward.
            plot: |
              x 0..28 "Capital per worker" step=4
              y 0..7 "Investment per worker" step=1
              axes legend
              fn sqrt(x) "Investment"
              fn x/4 "Break-even" dashed
        choice:
          pick: key
          options:
            - id: up
              text: It rises, then levels off
              why: That needs investment to exceed break-even, which is so only to the left of the crossing.
            - id: down
              text: It falls, then levels off
              why: That needs investment to fall short of break-even, which is so only to the right of the crossing.
            - id: stay
              text: It stays where it is now
              why: Capital per worker holds still only where the two lines meet, and at @{k0} they are apart.
            - id: ever
              text: It rises without any limit
              why: Investment is always positive, but capital per worker grows only while investment exceeds break-even.
        verify: 'last = iterate(f(k) = k + sqrt(k) - k / 4, k0, 300); answer == (near(last, k0) ? "stay" : last > k0 ? "up" : "down")'
        steps:
          - title: Compare the two heights at today's capital
            text: |
              At $k = @{k0}$, investment is @{sqrt(k0)}, and it takes @{k0 / 4} just to keep capital per worker constant.
          - title: Find the change in capital
            text: |
              Only the difference between them changes capital per worker.
              $$\Delta k = @{sqrt(k0)} - @{k0 / 4} = @{sqrt(k0) - k0 / 4}$$
          - title: See where any movement ends
            text: |
              The lines cross at $k = 16$, the steady state. @{key == "up" ? "Capital per worker climbs toward it, and stops rising as the gap closes." : key == "down" ? "Capital per worker shrinks toward it, and stops falling as the gap closes." : "The economy is already there, so capital per worker does not move."}
        takeaway: Capital per worker moves toward the point where investment just equals break-even investment.
      - id: solve-steady-state
        title: Capital per worker in the long run
        skill: 5
        variants:
          - {A: 2, s: 20, d: 6, n: 2}
          - {A: 3, s: 20, d: 8, n: 2}
          - {A: 2, s: 24, d: 5, n: 1}
        let:
          q: s * A / (d + n)
        prompt: |
          In a Solow economy, output per worker is $y = @{A}\sqrt{k}$. People save @{s}% of income, capital depreciates at @{d}% a year, and the workforce grows @{n}% a year. Technology is fixed. What is steady-state capital per worker, $k^*$?
        number:
          answer: q^2
          slips:
            - value: q
              why: That is $\sqrt{k}$. It still has to be squared.
            - value: (s * A / d)^2
              why: That covers depreciation only. New workers must be equipped as well.
            - value: A * q
              why: That is steady-state output per worker, not capital.
        verify: near(answer, iterate(f(k) = k + s / 100 * A * sqrt(k) - (d + n) / 100 * k, 1, 2000))
        steps:
          - title: Write investment per worker
            text: |
              The saved share of output is invested.
              $$@{s / 100} \times @{A}\sqrt{k} = @{s * A / 100}\sqrt{k}$$
          - title: Set it equal to break-even investment
            text: |
              Replacing worn capital and equipping new workers takes $@{d / 100} + @{n / 100} = @{(d + n) / 100}$ of $k$ each year.
              $$@{s * A / 100}\sqrt{k} = @{(d + n) / 100}k$$
          - title: Solve for capital
            text: |
              Divide both sides by $@{(d + n) / 100}\sqrt{k}$, and then square.
              $$\sqrt{k} = \frac{@{s * A / 100}}{@{(d + n) / 100}} = @{q}$$
              $$k^* = @{q}^2 = @{q^2}$$
        takeaway: In the steady state, saving just covers depreciation and the capital that new workers need.
      - id: which-time-path
        title: Income per worker after a change
        skill: 6
        kind: chain
        variants:
          - {event: the saving rate rises for good, key: q, path: Q, now: 'Capital per worker and technology are the same as a moment before, so output per worker does not jump', later: 'Investment now exceeds break-even, so capital per worker climbs to a higher steady state'}
          - {event: the workforce starts to grow faster for good, key: s, path: S, now: 'Capital per worker and technology are the same as a moment before, so output per worker does not jump', later: 'Break-even investment now exceeds saving, so capital per worker sinks to a lower steady state'}
          - {event: a flood destroys much of the capital but harms no workers, key: r, path: R, now: 'Each worker suddenly has less capital, so output per worker drops at once', later: 'Neither curve has moved, so investment exceeds break-even until the old steady state is regained'}
          - {event: a one-time invention raises productivity for good, key: p, path: P, now: 'The same capital now produces more, so output per worker jumps at once', later: 'Higher output means more saving, so capital per worker climbs to a higher steady state'}
        prompt: |
          A Solow economy with no ongoing technological progress is in its steady state. At time $T$, @{event}. Nothing else changes. Which path has the shape that output per worker follows?
        figures:
          - alt: Output per worker is flat until time T. Path P jumps up and then rises to a plateau. Q rises gradually to a plateau. R drops at once and then returns to the old level. S declines gradually to a lower plateau.
            plot: |
              x 0..11 "Time" bare
              y 0..10 "Output per worker" bare
              axes nogrid height=200
              line 0,4.5 2,4.5 white
              line 2,4.5 2,7 blue
              fn 9 - 2*exp(-(x - 2)/1.6) on=2..10 blue
              fn 6.5 - 2*exp(-(x - 2)/1.6) on=2..10 orange
              line 2,4.5 2,1.5 green
              fn 4.5 - 3*exp(-(x - 2)/1.6) on=2..10 green
              fn 2.3 + 2.2*exp(-(x - 2)/1.6) on=2..10 purple dashed
              text 10.5,9 "P"
              text 10.5,6.5 "Q"
              text 10.5,4.5 "R"
              text 10.5,2.3 "S"
              xtick 2 "T"
        choice:
          pick: key
          shuffle: false
          options:
            - id: p
              text: Path P
              why: An instant rise needs better technology or a sudden gain in capital per worker, and neither occurs.
            - id: q
              text: Path Q
              why: A gradual climb with no jump follows a change such as higher saving, which adds capital slowly and does nothing at once.
            - id: r
              text: Path R
              why: A return to the old level means that the steady state has not moved, but this change moves it.
            - id: s
              text: Path S
              why: A lasting decline needs a lower steady state, and this event does not lower it.
        steps:
          - title: Ask what changes at the first instant
            text: |
              Output per worker depends only on technology and capital per worker. @{now}.
          - title: Compare investment with break-even afterward
            text: |
              @{later}.
          - title: Find the path with both features
            text: |
              Path @{path} starts and ends that way. It flattens because the gap between investment and break-even closes near the steady state.
        takeaway: Ask separately what a change does to output now and what it does to the steady state.
      - id: productivity-payoff
        title: The full effect of better technology
        skill: 6
        kind: chain
        variants:
          - {p: 10}
          - {p: 20}
          - {p: 30}
        let:
          m: 1 + p / 100
        prompt: |
          A Solow economy with output per worker $y = A\sqrt{k}$ is in its steady state. Productivity $A$ rises once, by @{p}%, and stays there. The rates of saving, depreciation and population growth do not change.

          By what percentage is output per worker higher in the new steady state?
        number:
          answer: round((m^2 - 1) * 100, 6)
          unit: '%'
          slips:
            - value: p
              why: That is the immediate gain, with capital unchanged. Higher output also raises saving, which builds more capital.
            - value: 2 * p
              why: That adds the two effects. The second builds on the first, so their factors multiply.
        verify: B = 1 + p / 100; k0 = iterate(f(k) = 0.9 * k + 0.2 * sqrt(k), 1, 1500); k1 = iterate(g(k) = 0.9 * k + 0.2 * B * sqrt(k), 1, 1500); near(1 + answer / 100, B * sqrt(k1 / k0))
        steps:
          - title: See how steady-state capital depends on productivity
            text: |
              Start from $sA\sqrt{k} = (\delta + n)k$, and divide by $(\delta + n)\sqrt{k}$.
              $$\sqrt{k^*} = \frac{sA}{\delta + n}$$
          - title: Put that into the production function
            text: |
              Productivity now appears twice, once directly and once through the capital that it pays for.
              $$y^* = A\sqrt{k^*} = \frac{sA^2}{\delta + n}$$
          - title: Scale productivity up
            text: |
              Multiplying $A$ by @{m} multiplies $y^*$ by
              $$@{m}^2 = @{m^2}$$
              That is a rise of @{round((m^2 - 1) * 100, 6)}%.
        takeaway: Better technology raises income twice, directly and through the extra capital that it finances.
      - id: saving-and-consumption
        title: Does more saving raise consumption
        skill: 6
        kind: chain
        variants:
          - {s0: 0.2, s1: 0.3, d: 0.05}
          - {s0: 0.4, s1: 0.7, d: 0.05}
          - {s0: 0.1, s1: 0.4, d: 0.1}
        let:
          y0: round(s0 / d, 6)
          y1: round(s1 / d, 6)
          c0: round((1 - s0) * y0, 6)
          c1: round((1 - s1) * y1, 6)
        prompt: |
          A Solow economy has output per worker $y = \sqrt{k}$, depreciation of @{pct(d)} a year, and no growth in population or technology. Its saving rate rises from @{pct(s0)} to @{pct(s1)}.

          By how many units does **consumption** per worker change from the old steady state to the new one? Give a fall as a negative number.
        number:
          answer: round(c1 - c0, 6)
          slips:
            - value: y1 - y0
              why: That is the change in output. Only the share that is not saved is consumed.
            - value: (s0 - s1) * y0
              why: That is the drop on the first day, before the extra saving has built any capital.
            - value: (1 - s0) * (y1 - y0)
              why: That keeps the old consumed share of @{pct(1 - s0)}. People now consume only @{pct(1 - s1)} of output.
        verify: k0 = iterate(f(k) = (1 - d) * k + s0 * sqrt(k), 1, 3000); k1 = iterate(g(k) = (1 - d) * k + s1 * sqrt(k), 1, 3000); near(answer, (sqrt(k1) - d * k1) - (sqrt(k0) - d * k0))
        steps:
          - title: Find output in each steady state
            text: |
              From $s\sqrt{k} = \delta k$ we get $\sqrt{k} = s/\delta$, and $\sqrt{k}$ is output per worker.
              $$y_\text{old} = \frac{@{s0}}{@{d}} = @{y0}$$
              $$y_\text{new} = \frac{@{s1}}{@{d}} = @{y1}$$
          - title: Keep the part that is not saved
            text: |
              Consumption is the share $1 - s$ of output.
              $$c_\text{old} = @{round(1 - s0, 6)} \times @{y0} = @{c0}$$
              $$c_\text{new} = @{round(1 - s1, 6)} \times @{y1} = @{c1}$$
          - title: Compare the two
            text: |
              $$@{c1} - @{c0} = @{round(c1 - c0, 6)}$$
              The added capital produces @{c1 > c0 ? "more" : "less"} than it costs to maintain, so consumption ends up @{c1 > c0 ? "higher" : "lower"}.
        takeaway: More saving always raises steady-state output, but raises consumption only while extra capital yields more than its upkeep.
