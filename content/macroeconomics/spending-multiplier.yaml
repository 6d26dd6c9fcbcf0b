skills:
  - Find the marginal propensities to consume and to save
  - Get consumption and saving from a consumption function
  - Solve for equilibrium output in the Keynesian cross
  - Predict output from unplanned changes in inventories
  - Work out the multiplied effect of a change in spending
  - Allow for income taxes and imports in the multiplier
lessons:
  - id: consuming-and-saving
    title: Consuming and Saving
    cards:
      - title: Splitting an extra dollar
        text: |
          **Disposable income** is income after taxes, and all of it is either consumed or saved. The **marginal propensity to consume** (MPC) is the share of an **extra** dollar of it that is consumed:
          $$MPC = \frac{\Delta C}{\Delta Y_d}$$
          The rest is the **marginal propensity to save** (MPS), so the two add to 1.

          If \$500 more take-home pay raises your spending by \$350, your MPC is 0.7 and your MPS is 0.3.
      - title: The consumption function
        text: |
          A straight **consumption function** is
          $$C = a + MPC \times Y_d$$
          Here $a$ is **autonomous consumption**, the part that does not depend on income. Saving is $Y_d - C$, and is negative below the **break-even** income.

          With $C = 100 + 0.5Y_d$, an income of 400 gives consumption of 300 and saving of 100. Break-even is at 200.

          A change in disposable income moves along the line. More wealth or more optimism shifts the whole line up.
        figures:
          - alt: A consumption line starts at 100 and crosses the dashed 45-degree line at an income of 200.
            plot: |
              x 0..500 "Disposable income" step=100
              y 0..500 "Consumption" step=100
              line 0,0 500,500 "45°" gray dashed at=440
              line 0,100 500,350 "C" blue at=460
              point 200,200
    problems:
      - id: raise-after-tax
        title: A household gets a raise
        skill: 1
        variants:
          - {Y: 4000, Z: 5000, T: 600, U: 800, C: 3200, D: 3800}
          - {Y: 3000, Z: 3800, T: 400, U: 600, C: 2500, D: 2860}
          - {Y: 5000, Z: 6250, T: 900, U: 1150, C: 3900, D: 4700}
        let:
          y: Z - U - Y + T
        prompt: |
          The table shows a household's monthly budget before and after a raise. What is its marginal propensity to consume out of **disposable** income?

          | Monthly | Before | After |
          |---|---|---|
          | Pay | \$@{Y} | \$@{Z} |
          | Taxes | \$@{T} | \$@{U} |
          | Consumption | \$@{C} | \$@{D} |
        number:
          answer: (D - C) / y
          decimals: 2
          slips:
            - value: (D - C) / (Z - Y)
              why: That divides by the whole raise, part of which is taken in tax.
            - value: D / (Z - U)
              why: That is the share of all disposable income that is consumed, not the share of the extra.
        verify: near(C - answer * (Y - T), D - answer * (Z - U))
        steps:
          - title: Find how much of the raise the household keeps
            text: |
              It can spend or save only what is left after the extra tax.
              $$\$@{Z - Y} - \$@{U - T} = \$@{y}$$
          - title: Find the extra consumption
            text: |
              The first \$@{C} was being spent already.
              $$\$@{D} - \$@{C} = \$@{D - C}$$
          - title: Compare the two changes
            text: |
              The MPC is the extra spending for each extra dollar kept.
              $$MPC = \frac{@{D - C}}{@{y}} = @{fix((D - C) / y, 2)}$$
        takeaway: The MPC compares changes, and uses income after tax.
      - id: moving-the-line
        title: Four events for households
        skill: 2
        prompt: |
          A graph shows consumption against current disposable income. Match each event, on its own, to the way that it appears.
        match:
          - left: Take-home pay rises
            right: A move along the line
            why: Disposable income is already on the horizontal axis.
          - left: Home values soar
            right: The line shifts up
            why: Wealthier households spend more out of the same income.
          - left: Workers fear layoffs next year
            right: The line shifts down
            why: They save more as a precaution, though today's income is unchanged.
          - left: More of each extra dollar is saved
            right: The line gets flatter
            why: A higher MPS means a lower MPC, which is the slope.
        steps:
          - title: Look for a change in what is on the axes
            text: |
              Only higher take-home pay changes current disposable income, so only it is a move along the line.
          - title: Find the events that change spending at a given income
            text: |
              Higher home values make households feel able to spend more. Fear of layoffs makes them hold back.
          - title: Find the event that changes the response to income
            text: |
              Saving more of each extra dollar leaves less of it to consume, so the line climbs more slowly.
        takeaway: Income moves households along the consumption function, wealth and expectations shift it, and the MPC sets its slope.
      - id: mps-from-graph
        title: Saving read from a consumption line
        skill: 1
        variants:
          - {a: 200, X: 800, C: 800}
          - {a: 200, X: 1000, C: 800}
          - {a: 100, X: 1000, C: 900}
        let:
          c: (C - a) / X
        prompt: |
          Points J and K on this consumption function lie on the grid. What is the marginal propensity to **save**?
        figures:
          - alt: J is at zero income and consumption of @{a}. K is at an income of @{X} and consumption of @{C}.
            plot: |
              x 0..1200 "Disposable income ($ billion)" step=200
              y 0..1100 "Consumption ($ billion)" step=100
              axes height=210
              fn @{a} + @{c}*x
              point 0,@{a} "J" below-right
              point @{X},@{C} "K" above-left
        number:
          answer: 1 - c
          decimals: 2
          slips:
            - value: c
              why: That is the slope of the line, which is the share of an extra dollar that is consumed.
            - value: 1 - C / X
              why: That is the share of all income saved at K. It ignores that saving starts out negative at J.
        verify: near(-a + answer * X, X - C)
        steps:
          - title: Measure the rise between the two points
            text: |
              Consumption starts at @{a}, not at zero. In billions of dollars, it rises by $@{C} - @{a} = @{C - a}$.
          - title: Divide by the rise in income
            text: |
              The slope is the marginal propensity to consume.
              $$MPC = \frac{@{C - a}}{@{X}} = @{c}$$
          - title: Find the share that is left
            text: |
              Whatever is not consumed is saved.
              $$MPS = 1 - @{c} = @{fix(1 - c, 2)}$$
        takeaway: The MPS is one minus the slope of the consumption function.
      - id: saving-from-function
        title: Household saving in one year
        skill: 2
        variants:
          - {a: 150, c: 0.8, Y: 2000, T: 400}
          - {a: 300, c: 0.75, Y: 1200, T: 200}
          - {a: 220, c: 0.6, Y: 1500, T: 300}
        let:
          C: a + c * (Y - T)
        prompt: |
          In billions of dollars, consumption is $C = @{a} + @{c}Y_d$, where $Y_d$ is disposable income. Total income is @{Y} and net taxes are @{T}. What is private saving, in billions?
        choice:
          show: '@{money(it, 0)}'
          right: {value: Y - T - C}
          wrong:
            - value: Y - C
              why: That counts the money paid in taxes as if households had saved it.
            - value: (1 - c) * (Y - T)
              why: That applies the MPS to all disposable income, and forgets autonomous consumption.
            - value: Y - T - a - c * Y
              why: That works out consumption from income before tax.
        verify: near(answer, -a + integrate(f(y) = 1 - c, 0, Y - T))
        steps:
          - title: Find the income that households can use
            text: |
              Taxes come out first, leaving $@{Y} - @{T} = @{Y - T}$ billion dollars.
          - title: Find how much they consume
            text: |
              Add the autonomous part to the part that income induces.
              $$C = @{a} + @{c} \times @{Y - T} = @{C}$$
          - title: See what is left
            text: |
              $$S = @{Y - T} - @{C} = @{Y - T - C}$$
              Households are @{Y - T > C ? "above their break-even income, so they add to their wealth" : "below their break-even income, so they borrow or run down their wealth"}.
        takeaway: Private saving is income minus taxes minus consumption, and it can be negative.
      - id: break-even-income
        title: Where saving starts
        skill: 2
        kind: chain
        variants:
          - {A: 20, C: 26, B: 30, D: 34}
          - {A: 24, C: 28, B: 32, D: 34}
          - {A: 15, C: 23, B: 25, D: 29}
        let:
          c: (D - C) / (B - A)
          a: C - c * A
          Y: round(a / (1 - c), 6)
        prompt: |
          A family consumes \$@{C},000 a year when its disposable income is \$@{A},000, and \$@{D},000 when it is \$@{B},000. Its consumption function is a straight line. At what disposable income, in thousands of dollars, would its saving be exactly zero?
        number:
          answer: Y
          slips:
            - value: D
              why: That would cover its present spending, but it spends more as its income rises.
            - value: a
              why: That is its autonomous consumption, the amount it would spend with no income.
        verify: 't = (answer - A) / (B - A); near(C + t * (D - C), answer)'
        steps:
          - title: Find how spending responds to income
            text: |
              Work in thousands of dollars, and compare the two cases.
              $$MPC = \frac{@{D} - @{C}}{@{B} - @{A}} = @{c}$$
          - title: Find the part that does not depend on income
            text: |
              Take the induced spending out of the first case.
              $$a = @{C} - @{c} \times @{A} = @{a}$$
          - title: Make consumption equal to income
            text: |
              Zero saving means $Y_d = @{a} + @{c}Y_d$, so $@{1 - c}Y_d = @{a}$.
              $$Y_d = \frac{@{a}}{@{1 - c}} = @{Y}$$
        takeaway: Break-even income is autonomous consumption divided by the MPS.
  - id: keynesian-cross
    title: Spending Sets Output
    cards:
      - title: The Keynesian cross
        text: |
          In this model, prices and interest rates are fixed, and firms make whatever they can sell. **Planned spending** (AE) adds consumption, planned investment, government purchases and net exports. Output $Y$ is also income, and it is in **equilibrium** when it equals planned spending.

          Take $C = 50 + 0.5(Y - T)$, with taxes of 100, investment of 80, purchases of 120 and no trade. Then
          $$Y = 200 + 0.5Y$$
          So $Y = 400$, where AE crosses the 45° line.
        figures:
          - alt: Planned spending starts at 200 and crosses the 45-degree line at an output of 400.
            plot: |
              x 0..800 "Output" step=200
              y 0..800 "Planned spending" step=200
              line 0,0 800,800 "45°" gray dashed at=700
              line 0,200 800,600 "AE" blue at=740
              point 400,400
      - title: Inventories give the signal
        text: |
          Goods that are made but not sold pile up as inventories:
          $$\text{unplanned change} = Y - AE$$
          If firms make 600 and buyers plan to spend 500, inventories rise by 100, so firms cut output. If inventories fall unexpectedly, firms raise output.

          The national accounts count any change in inventories as investment. So **actual investment** is planned investment plus the unplanned change. With no government or trade, it always equals saving, but **planned** investment does so only in equilibrium.
    problems:
      - id: inventory-signal
        title: Output away from the crossing
        skill: 4
        variants:
          - {Y: 800}
          - {Y: 200}
          - {Y: 1000}
        let:
          A: 300 + Y / 2
        prompt: |
          The graph shows planned spending (AE), in billions of dollars. Firms produce @{Y} billion this year. What happens to their inventories, compared with their plans?
        figures:
          - alt: Planned spending starts at 300, rises 100 for every 200 of output, and crosses the 45-degree line at 600.
            plot: |
              x 0..1000 "Output" step=200
              y 0..1000 "Planned spending" step=100
              axes height=210
              line 0,0 1000,1000 "45°" gray dashed at=880
              line 0,300 1000,800 "AE" blue at=120
        choice:
          show: 'They @{it > 0 ? "rise" : "fall"} by @{abs(it)} billion'
          right: {value: Y - A}
          wrong:
            - value: A - Y
              why: That reverses the sign. Inventories rise when output exceeds spending, and fall when spending exceeds output.
            - value: Y - 600
              why: That compares output with the equilibrium, not with what is spent at the present output.
            - value: 600 - Y
              why: That is the change in output needed to reach equilibrium, not the change in inventories.
        verify: near(answer, (1 - 0.5) * (Y - root("300 + x / 2 - x", 0, 1000)))
        steps:
          - title: Read spending at the output actually produced
            text: |
              Go up from @{Y} to the AE line. Buyers plan to spend @{A} billion.
          - title: Compare production with sales
            text: |
              The vertical gap between the two lines goes into, or comes out of, inventories.
              $$@{Y} - @{A} = @{Y - A}$$
          - title: Check how firms will react
            text: |
              With @{Y > A ? "goods piling up, they cut" : "shelves emptying, they raise"} output, which moves it toward the crossing at 600.
        takeaway: The unplanned change in inventories is the vertical gap between output and planned spending.
      - id: pessimism-spreads
        title: How a slump gets going
        skill: 4
        prompt: |
          An economy is in equilibrium, with fixed prices, when foreign buyers unexpectedly cancel orders. Order the effects so that each causes the next.
        order:
          - text: Planned spending drops below output
            why: Exports are part of planned spending, and production has not yet changed.
          - text: Unsold goods pile up at exporters
            why: The output that nobody buys becomes inventory.
          - text: Exporters cut production
            why: The unwanted inventory tells them that they are making too much.
          - text: Household incomes fall
            why: Less production means less paid out in wages and profits.
          - text: Consumption falls
            why: Households move down their consumption function.
        steps:
          - title: Hold production fixed at the moment of the shock
            text: |
              The goods are already made, so lost sales show up as unplanned inventory.
          - title: Let firms respond to what they see
            text: |
              They cut production to stop the pile from growing. Every dollar of output lost is a dollar of someone's income.
          - title: Let households respond in turn
            text: |
              With less income they consume less, which passes the slump on to firms that export nothing.
        takeaway: Inventories carry a change in spending to output, and income carries it back to spending.
      - id: solve-the-cross
        title: Output in a closed economy
        skill: 3
        variants:
          - {a: 100, c: 0.8, T: 150, I: 120, G: 200}
          - {a: 180, c: 0.75, T: 200, I: 150, G: 220}
          - {a: 140, c: 0.6, T: 100, I: 160, G: 120}
        let:
          A: a - c * T + I + G
          Y: round(A / (1 - c), 6)
        prompt: |
          An economy has fixed prices and no trade. In billions of dollars,
          $$C = @{a} + @{c}(Y - T)$$
          Taxes $T$ are @{T}, planned investment is @{I}, and government purchases are @{G}. What is equilibrium output, in billions?
        number:
          answer: Y
          slips:
            - value: (a + I + G) / (1 - c)
              why: That leaves out the taxes, which reduce consumption.
            - value: (a - T + I + G) / (1 - c)
              why: That cuts spending by the whole tax, but part of the tax comes out of saving.
            - value: A
              why: That is planned spending at zero output, before any consumption induced by income.
        verify: near(answer, iterate(f(y) = a + c * (y - T) + I + G, 0, 200))
        steps:
          - title: Write consumption in terms of output alone
            text: |
              Taxes cut it by $@{c} \times @{T} = @{c * T}$, so
              $$C = @{a - c * T} + @{c}Y$$
          - title: Add the other spending
            text: |
              Investment and government purchases add @{I + G} at every output.
              $$AE = @{A} + @{c}Y$$
          - title: Make output equal to planned spending
            text: |
              Subtracting $@{c}Y$ from both sides of $Y = AE$ leaves $@{1 - c}Y = @{A}$.
              $$Y = \frac{@{A}}{@{1 - c}} = @{Y}$$
        takeaway: With fixed taxes and no trade, equilibrium output is autonomous spending divided by one minus the MPC.
      - id: actual-and-planned
        title: A surprise in the investment figures
        skill: 3
        kind: chain
        variants:
          - {Y: 2000, P: 300, A: 340, c: 0.8}
          - {Y: 1500, P: 250, A: 220, c: 0.75}
          - {Y: 2400, P: 400, A: 460, c: 0.6}
        let:
          u: A - P
          d: round(abs(u) / (1 - c), 6)
        prompt: |
          In billions of dollars, output is @{Y}. Firms planned to invest @{P}, but actual investment, including inventories, is @{A}. The MPC is @{c}, prices and taxes are fixed, and there is no trade. If firms' investment plans and government purchases stay the same, at what output will the economy settle, in billions?
        number:
          answer: Y - sign(u) * d
          slips:
            - value: Y - u
              why: That matches output to today's sales, but sales change again as income does.
            - value: Y + sign(u) * d
              why: That treats the surprise as a change in demand for capital. It is a change in unsold goods, which pushes output the other way.
        verify: near(answer, iterate(f(y) = Y - A + P + c * (y - Y), Y, 200))
        steps:
          - title: Interpret the gap between the two investment figures
            text: |
              Inventories are @{abs(u)} billion @{u > 0 ? "higher" : "lower"} than planned, so spending is that far @{u > 0 ? "below" : "above"} output. Firms will @{u > 0 ? "cut" : "raise"} production.
          - title: Find how fast the gap closes
            text: |
              Each dollar of change in output moves spending @{c} in the same direction, so it closes only @{1 - c} of the gap.
              $$\frac{@{abs(u)}}{@{1 - c}} = @{d}$$
          - title: Move output by that much
            text: |
              At this output, the surprises stop.
              $$@{Y} @{signed(-sign(u) * d)} = @{Y - sign(u) * d}$$
        takeaway: Output must move by more than the inventory surprise, because spending moves with it.
      - id: everyone-saves-more
        title: When everyone tries to save
        skill: 3
        kind: chain
        variants:
          - {d: 20, c: 0.8}
          - {d: 30, c: 0.75}
          - {d: 24, c: 0.6}
        let:
          y: round(d / (1 - c), 6)
        prompt: |
          An economy has no government or trade. Prices and planned investment are fixed, and the MPC is @{c}. Households decide to save \$@{d} billion more at every level of income. In the new equilibrium, how have output $Y$ and total saving $S$ changed, in billions?
        choice:
          show: '$\Delta Y = @{it[1]}$ and $\Delta S = @{it[2]}$'
          right: {value: '[-y, 0]'}
          wrong:
            - value: '[-y, d]'
              why: That counts the extra saving at a given income, but not the saving lost as income falls.
            - value: '[0, d]'
              why: That needs investment to rise and replace the lost consumption, but here it is fixed.
            - value: '[-d, c * d]'
              why: That stops after the first round, when inventories are still piling up.
        verify: 'z = iterate(f(v) = c * v - d, 0, 300); near(answer[1], z) and abs(answer[2] - (z - (c * z - d))) < 1e-6'
        steps:
          - title: Restate the decision as a change in spending
            text: |
              Saving @{d} billion more means consuming @{d} billion less at every income.
          - title: Find the new equilibrium
            text: |
              Output must change as much as spending does, so $\Delta Y = -@{d} + @{c}\,\Delta Y$.
              $$\Delta Y = \frac{-@{d}}{@{1 - c}} = -@{y}$$
          - title: Add the two effects on saving
            text: |
              Lower income undoes the thrift exactly.
              $$\Delta S = @{d} - @{1 - c} \times @{y} = 0$$
              It must, since saving equals investment in equilibrium, and investment has not changed.
        takeaway: With investment fixed, a general attempt to save more lowers income and leaves saving unchanged, which is the paradox of thrift.
  - id: the-multiplier
    title: The Multiplier
    cards:
      - title: Spending becomes income
        text: |
          One person's spending is another's income, and part of that income is spent again. With an MPC of 0.5, \$80 of new investment leads to further rounds of \$40, \$20, \$10 and so on. The total, including the first \$80, is \$160.

          With fixed prices, fixed taxes and no trade, output changes by the first change in spending times the **multiplier**:
          $$k = \frac{1}{1 - MPC}$$
          It magnifies falls in spending as well as rises.
        figures:
          - alt: Five rounds of spending shrink from 80 to 40, 20, 10 and 5 dollars.
            plot: |
              categories "1" "2" "3" "4" "5" title="Round"
              y 0..100 "New spending ($)" step=20
              axes height=130
              bars 80 40 20 10 5 values
      - title: Three leaks
        text: |
          Saving, income taxes and imports each take money out of the next round. Let $t$ be the tax rate, and $m$ the imports bought out of each extra dollar of income **before** tax. The share spent again on domestic goods is the slope of planned spending:
          $$s = MPC(1 - t) - m$$
          The multiplier is then $1/(1 - s)$. With an MPC of 0.75, a 20% tax and $m = 0.1$, the slope is $0.6 - 0.1 = 0.5$. The multiplier is 2, in place of 4.
    problems:
      - id: induced-consumption
        title: Shoppers after an investment boom
        skill: 5
        variants:
          - {I: 30, s: 0.2}
          - {I: 50, s: 0.25}
          - {I: 60, s: 0.4}
        let:
          Y: I / s
        prompt: |
          Planned investment rises by \$@{I} billion a year. The marginal propensity to **save** is @{s}. Prices and taxes are fixed, and there is no trade. By how many billions does **consumption** rise, once all rounds are complete?
        number:
          answer: Y - I
          slips:
            - value: Y
              why: That is the rise in output, which includes the investment itself.
            - value: (1 - s) * I
              why: That is only the first round of consumption, which becomes income and is spent again.
        verify: near(answer, sumOf(f(n) = I * (1 - s)^n, 1, 200))
        steps:
          - title: Find the multiplier
            text: |
              Saving is the only leak, and the MPS is already one minus the MPC.
              $$k = \frac{1}{@{s}} = @{1 / s}$$
          - title: Find the rise in output
            text: |
              This totals the investment and every later round, in billions.
              $$@{1 / s} \times @{I} = @{Y}$$
          - title: Separate the households' part
            text: |
              Every round but the first is consumption.
              $$@{Y} - @{I} = @{Y - I}$$
              As a check, that is the MPC of @{1 - s} times the extra income.
        takeaway: The multiplier exceeds 1 because of the consumption that new income induces.
      - id: shift-on-the-cross
        title: The shock behind a slump
        skill: 5
        kind: chain
        variants:
          - {a: 200, Y: 800, Z: 600}
          - {a: 400, Y: 1000, Z: 600}
          - {a: 300, Y: 1000, Z: 800}
        let:
          c: (Y - a) / Y
          d: round((Y - Z) * (1 - c), 6)
        prompt: |
          The graph shows planned spending (AE) in billions of dollars, with J and K on the grid. Planned investment then falls, shifting AE down in parallel, and equilibrium output drops to @{Z}. By how many billions did investment fall?
        figures:
          - alt: Planned spending starts at J, at @{a} with zero output, and crosses the 45-degree line at K, at an output of @{Y}.
            plot: |
              x 0..1200 "Output" step=200
              y 0..1200 "Planned spending" step=100
              axes height=230
              line 0,0 1200,1200 "45°" gray dashed at=250 below-right
              fn @{a} + @{c}*x "AE" blue at=350 above-left
              point 0,@{a} "J" right
              point @{Y},@{Y} "K" above-left
        number:
          answer: d
          slips:
            - value: Y - Z
              why: That is the whole fall in output, much of which is lost consumption.
            - value: c * (Y - Z)
              why: That is the spending lost because income fell, not the shock that started it.
        verify: near(Z, iterate(f(y) = a - answer + (Y - a) / Y * y, Y, 200))
        steps:
          - title: Find how much of each dollar is spent again
            text: |
              That share is the slope from J to K.
              $$\frac{@{Y} - @{a}}{@{Y}} = @{c}$$
          - title: Find the spending lost through lower income
            text: |
              Output, and so income, falls by @{Y - Z} billion.
              $$@{c} \times @{Y - Z} = @{c * (Y - Z)}$$
          - title: Assign the rest to the shock
            text: |
              In equilibrium, total spending falls as far as output does.
              $$@{Y - Z} - @{c * (Y - Z)} = @{d}$$
              This is the same as dividing the fall in output by the multiplier.
        takeaway: The vertical shift in planned spending is smaller than the change in output that it causes.
      - id: exports-with-leaks
        title: New export orders
        skill: 6
        kind: chain
        variants:
          - {X: 40, c: 0.8, t: 25, m: 0.1}
          - {X: 60, c: 0.9, t: 20, m: 0.12}
          - {X: 45, c: 0.75, t: 20, m: 0.2}
        let:
          u: c * (1 - t / 100)
          s: round(u - m, 6)
        prompt: |
          A country's exports rise by \$@{X} billion. Each extra dollar of income is taxed at @{t}%, and households consume @{c} of what is left. Imports rise by @{m} for each extra dollar of income **before** tax. With prices fixed, by how many billions does equilibrium output rise?
        number:
          answer: round(X / (1 - s), 6)
          slips:
            - value: X / (1 - c)
              why: That counts saving as the only leak, leaving out taxes and imports.
            - value: X / (1 - u)
              why: That allows for taxes, but treats spending on imports as income at home.
            - value: X / (1 - u - m)
              why: That adds imports to the next round, when they must be taken out of it.
        verify: near(answer * (t / 100 + (1 - c) * (1 - t / 100) + m), X)
        steps:
          - title: Follow one extra dollar of income to the store
            text: |
              Tax comes out before households choose what to consume.
              $$@{c} \times @{1 - t / 100} = @{u}$$
          - title: Keep only what is spent on domestic goods
            text: |
              Imports create income abroad, so the next round at home is
              $$@{u} - @{m} = @{s}$$
          - title: Total all the rounds
            text: |
              Divide the new exports by the share that leaks out each time.
              $$\Delta Y = \frac{@{X}}{1 - @{s}} = @{round(X / (1 - s), 6)}$$
        takeaway: Output rises until extra saving, taxes and imports together equal the new spending.
      - id: rank-the-multipliers
        title: One shock in four economies
        skill: 6
        kind: chain
        prompt: |
          Investment falls by the same amount in four economies with fixed prices. The MPC is out of income after tax, and $m$ is imports per extra dollar of income before tax. Order them by the fall in output, **smallest** first.

          | Economy | MPC | Tax rate | $m$ |
          |---|---|---|---|
          | J | 0.8 | 25% | 0.10 |
          | K | 0.7 | 0% | 0.10 |
          | L | 0.9 | 20% | 0.40 |
          | M | 0.75 | 40% | 0.05 |
        order:
          - text: Economy L
            why: It has the highest MPC, but heavy imports leave only 0.32 for the next round.
          - text: Economy M
            why: It imports little, but its high tax leaves only 0.40 for the next round.
          - text: Economy J
            why: Half of each dollar is spent again at home, for a multiplier of 2.
          - text: Economy K
            why: It has the lowest MPC, but with no income tax, 0.60 is spent again at home.
        verify: 'k = 1 ./ ([0.2, 0.4, 0.25, 0] + [0.08, 0.15, 0.15, 0.3] + [0.4, 0.05, 0.1, 0.1]); min(diff(k)) > 0'
        steps:
          - title: Reduce each economy to one number
            text: |
              What matters is the share of a dollar spent again at home, $MPC(1 - t) - m$.
          - title: Work out that share for each
            text: |
              For J, K, L and M in turn,
              $$\begin{aligned} 0.8 \times 0.75 - 0.10 &= 0.50 \\ 0.7 - 0.10 &= 0.60 \\ 0.9 \times 0.8 - 0.40 &= 0.32 \\ 0.75 \times 0.6 - 0.05 &= 0.40 \end{aligned}$$
          - title: Link the share to the size of the slump
            text: |
              The less that is passed on, the sooner the rounds of cuts die out. So L suffers least, then M, J and K.
        takeaway: A high MPC does not mean a large multiplier if taxes or imports drain each round.
      - id: tax-rate-from-slump
        title: The tax rate behind a mild slump
        skill: 6
        kind: chain
        variants:
          - {I: 40, Y: 100, c: 0.8}
          - {I: 55, Y: 100, c: 0.75}
          - {I: 56, Y: 200, c: 0.9}
        let:
          s: 1 - I / Y
          t: round(100 * (1 - s / c), 6)
        prompt: |
          In an economy with fixed prices and no trade, a \$@{I} billion fall in investment lowers equilibrium output by \$@{Y} billion. The MPC out of disposable income is @{c}. What percentage of each extra dollar of income is taken in tax?
        number:
          answer: t
          unit: '%'
          slips:
            - value: 100 * (1 - s)
              why: That is the whole leak from each dollar, which includes saving as well as tax.
            - value: 100 * (c - s)
              why: That subtracts the tax rate directly from the MPC, but a tax comes partly out of saving.
        verify: near(Y, iterate(f(y) = I + c * (1 - answer / 100) * y, 0, 300))
        steps:
          - title: Find how far consumption fell
            text: |
              It accounts for all of the lost output except the investment, so it fell by $@{Y} - @{I} = @{Y - I}$ billion.
          - title: Work back to disposable income
            text: |
              Consumption falls by @{c} of each dollar of take-home pay lost.
              $$\frac{@{Y - I}}{@{c}} = @{(Y - I) / c}$$
          - title: Compare that with the fall in total income
            text: |
              The difference is tax that is no longer paid.
              $$t = \frac{@{Y} - @{(Y - I) / c}}{@{Y}} = @{t}\%$$
        takeaway: An income tax cushions a slump, because take-home pay falls by less than income does.
