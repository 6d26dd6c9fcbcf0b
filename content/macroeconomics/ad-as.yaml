skills:
  - Predict how an event moves aggregate demand
  - Tell shifts in short-run and long-run aggregate supply apart
  - Find recessionary and inflationary gaps
  - Predict output and prices after a demand or supply shock
  - Follow output back to potential
  - Predict inflation from a Phillips curve as expectations change
lessons:
  - id: the-three-curves
    title: The Three Curves
    cards:
      - title: Aggregate demand
        text: |
          **Aggregate demand** (AD) shows the total output bought at each price level. It slopes down because a higher price level shrinks the buying power of money, raises interest rates and makes exports costlier.

          Anything else that changes consumption, investment, government purchases or net exports **shifts** it. The sideways shift is the first change in spending times the multiplier, which is $1/(1 - MPC)$ in the simplest case. With a marginal propensity to consume (MPC) of 0.5, \$10 billion of new exports shifts AD right by \$20 billion.
      - title: Two supply curves
        text: |
          **Short-run aggregate supply** (SRAS) slopes up because wages are slow to change, so higher prices make production more profitable. It shifts left when wages, other input costs or the expected price level rise.

          **Long-run aggregate supply** (LRAS) is vertical at **potential output**. Once wages adjust, only labor, capital, natural resources and technology limit production. A change in one of those shifts both supply curves. A change in money wages alone shifts only SRAS.
        figures:
          - alt: A falling AD line, a rising SRAS line and a vertical LRAS line all cross at one point.
            plot: |
              x 0..10 "Real GDP" bare
              y 0..10 "Price level" bare
              axes nogrid
              line 1,9 9,1 "AD" at=8.5
              line 1,1 9,9 "SRAS" at=8.5
              vline 5 "LRAS"
              point 5,5
    problems:
      - id: demand-shift-or-move
        title: An event and aggregate demand
        skill: 1
        variants:
          - {event: 'Its main trading partner falls into a recession', how: 'Foreigners with lower incomes buy fewer of its exports', key: left}
          - {event: 'Its currency loses value, with prices at home and abroad unchanged', how: 'Its goods become cheaper for foreigners and imports become costlier, so net exports rise', key: right}
          - {event: 'Its price level rises, so the cash that people hold buys less', how: 'Households are poorer in real terms, so they consume less', key: up}
          - {event: 'Its price level falls, so people need less cash and interest rates ease', how: 'Cheaper borrowing raises investment', key: down}
        prompt: |
          Consider one country. @{event}. How does this appear on the graph of its aggregate demand (AD)?
        choice:
          pick: key
          options:
            - id: left
              text: AD shifts to the left
              why: That needs spending to fall for a reason other than the country's own price level.
            - id: right
              text: AD shifts to the right
              why: That needs spending to rise for a reason other than the country's own price level.
            - id: up
              text: A move up along AD
              why: That needs a rise in the country's own price level to be the cause.
            - id: down
              text: A move downward along AD
              why: That needs a fall in the country's own price level to be the cause.
        steps:
          - title: Find the kind of spending that changes
            text: |
              @{how}.
          - title: Ask whether the cause is on an axis
            text: |
              The cause @{key == "up" or key == "down" ? "is the price level, whose effects are already built into the slope of AD" : "is not the price level, so spending is different at every price level"}.
          - title: Give the change its direction
            text: |
              @{key == "left" or key == "up" ? "Less" : "More"} output is bought, so @{key == "up" or key == "down" ? "the economy slides" : "the whole curve shifts"} @{key}@{key == "up" or key == "down" ? " the same curve" : ""}.
        takeaway: The price level moves an economy along aggregate demand, and other causes of spending shift it.
      - id: which-supply-curve
        title: Four events for producers
        skill: 2
        prompt: |
          Match each event to its direct effect on short-run (SRAS) and long-run (LRAS) aggregate supply.
        match:
          - left: Wage deals build in higher expected prices
            right: Only SRAS shifts left
            why: Costs rise, but the workers and machines available are the same.
          - left: Imported fuel is cheap for one season
            right: Only SRAS shifts right
            why: Costs fall for a while, with no lasting change in capacity.
          - left: New software raises output per worker
            right: Both shift right
            why: The same resources can make more for good, and each unit costs less.
          - left: Many skilled workers emigrate for good
            right: Both shift left
            why: With less labor, the economy can make less even after wages adjust.
        steps:
          - title: Ask whether lasting capacity changes
            text: |
              Better software raises potential output, and emigration lowers it. Each moves LRAS, and carries SRAS with it.
          - title: Find the events that change only costs
            text: |
              Wage deals and a season of cheap fuel alter what production costs, but not what can be produced in the long run.
          - title: Give each cost change its direction
            text: |
              Higher wages make firms offer less at each price level. Cheaper fuel makes them offer more.
        takeaway: Costs shift short-run supply, but only resources and technology shift long-run supply.
      - id: net-shift-in-demand
        title: Three changes in spending
        skill: 1
        kind: chain
        variants:
          - {G: 40, I: 15, M: 10, c: 0.8}
          - {G: 20, I: 35, M: 10, c: 0.75}
          - {G: 50, I: 10, M: 16, c: 0.6}
        let:
          n: G - I - M
          k: round(1 / (1 - c), 6)
        prompt: |
          Government purchases rise by \$@{G} billion, and investment falls by \$@{I} billion. Households also switch \$@{M} billion of their spending from domestic goods to imports. The MPC is @{c}, and neither taxes nor imports vary with income. By how many billions does aggregate demand shift at each price level? Give a leftward shift as negative.
        number:
          answer: n * k
          slips:
            - value: n
              why: That is only the first round, before the change in income affects consumption.
            - value: (G - I) * k
              why: That ignores the switch to imports. Consumption is the same, but less of it is made at home.
            - value: (G - I + M) * k
              why: That adds the imports, which are demand for other countries' output.
        verify: near(answer, iterate(f(y) = c * y + G - I - M, 0, 200))
        steps:
          - title: Total the changes in spending on domestic output
            text: |
              The switch to imports lowers net exports, so it counts against demand.
              $$@{G} - @{I} - @{M} = @{n}$$
          - title: Allow for the later rounds
            text: |
              Each change in income changes consumption by @{c} times as much.
              $$k = \frac{1}{1 - @{c}} = @{k}$$
          - title: Find the sideways shift
            text: |
              At a given price level, the full multiplier applies.
              $$@{k} \times @{par(n)} = @{n * k}$$
              So the curve moves to the @{n > 0 ? "right" : "left"}.
        takeaway: Aggregate demand shifts by the net change in spending on domestic output, times the multiplier.
      - id: wages-and-productivity
        title: Pay and productivity both rise
        skill: 2
        kind: chain
        variants:
          - {w: 30, W: 36, q: 10, Q: 11, key: apart}
          - {w: 40, W: 42, q: 8, Q: 10, key: both}
          - {w: 24, W: 27, q: 8, Q: 9, key: long}
        prompt: |
          Over some years, hourly wages rise from \$@{w} to \$@{W}, and better technology lifts output per hour from @{q} to @{Q} units. The labor force is unchanged. Suppose that the position of short-run aggregate supply (SRAS) depends only on labor cost per unit. How do SRAS and long-run supply (LRAS) move?
        choice:
          pick: key
          options:
            - id: apart
              text: SRAS left, LRAS right
              why: That needs wages to grow faster than output per hour.
            - id: both
              text: SRAS right, LRAS right
              why: That needs output per hour to grow faster than wages.
            - id: long
              text: SRAS stays, LRAS right
              why: That needs wages and output per hour to grow by the same percentage.
            - id: short
              text: SRAS left, LRAS stays put
              why: That looks at the wage alone. Higher output per hour raises potential output.
        verify: 'answer == (near(W / w, Q / q) ? "long" : (W / w > Q / q ? "apart" : "both"))'
        steps:
          - title: Find the labor cost of one unit, before and after
            text: |
              Spread an hour's pay over an hour's output. In dollars,
              $$\frac{@{w}}{@{q}} = @{fix(w / q, 2)}, \quad \frac{@{W}}{@{Q}} = @{fix(W / Q, 2)}$$
          - title: Move the short-run curve with that cost
            text: |
              @{key == "long" ? "Each unit costs the same as before, so SRAS stays where it is" : (key == "apart" ? "Each unit costs more than before, so SRAS shifts left" : "Each unit costs less than before, so SRAS shifts right")}.
          - title: Move the long-run curve with capacity
            text: |
              The same workers can make more, whatever they are paid. So LRAS shifts right.
        takeaway: A wage rise pushes costs up only if it outruns productivity.
      - id: surprise-in-prices
        title: Prices rise, partly as expected
        skill: 2
        kind: chain
        variants:
          - {Y: 2000, g: 3, b: 10, E: 106, P: 104}
          - {Y: 1500, g: 2, b: 20, E: 102, P: 105}
          - {Y: 3000, g: 2, b: 30, E: 105, P: 102}
        let:
          N: Y * (100 + g) / 100
        prompt: |
          Short-run aggregate supply, in billions of dollars, is
          $$Y = Y_p + @{b}(P - P_e)$$
          Last year, potential output $Y_p$ was @{Y}, and the actual and expected price levels were both 100. This year, new capital adds @{g}% to potential. Wage deals assume a price level of @{E}, but it turns out to be @{P}. What is output, in billions?
        number:
          answer: N + b * (P - E)
          slips:
            - value: N + b * (P - 100)
              why: That keeps last year's expectations, but wages have been reset for a price level of @{E}.
            - value: Y + b * (P - E)
              why: That leaves out the new capital, which shifts both supply curves.
            - value: N
              why: That is the new potential, which is produced only when prices turn out as expected.
        verify: near(answer - Y, Y * g / 100 - b * (E - 100) + integrate(f(p) = b, 100, P))
        steps:
          - title: Update what the economy can produce
            text: |
              New capital moves long-run supply.
              $$Y_p = @{Y} \times @{1 + g / 100} = @{N}$$
          - title: Measure the surprise in prices
            text: |
              Wages already allow for the expected rise, so only the difference affects profit.
              $$@{P} - @{E} = @{P - E}$$
          - title: Move away from potential by the response to it
            text: |
              Prices have risen @{P > E ? "more" : "less"} than wage deals assumed, so firms produce @{P > E ? "above" : "below"} potential.
              $$@{N} + @{b} \times @{par(P - E)} = @{N + b * (P - E)}$$
        takeaway: Output departs from potential when prices differ from what was expected, not simply when they rise.
  - id: shocks-and-gaps
    title: Shocks and Gaps
    cards:
      - title: Output gaps
        text: |
          In the short run, the economy is where aggregate demand (AD) crosses short-run aggregate supply (SRAS). Compare that output with potential output $Y_p$, marked by long-run supply (LRAS).
          $$\text{gap} = \frac{Y - Y_p}{Y_p}$$
          Below potential there is a **recessionary gap**, with unemployment above its natural rate. Above potential there is an **inflationary gap**, with unemployment below it. Output of 480 against a potential of 500 is a gap of $-4\%$.
        figures:
          - alt: AD and SRAS cross at an output of 480, to the left of LRAS at 500.
            plot: |
              x 440..540 "Real GDP" step=20
              y 0..10 "Price level" bare
              axes nogrid height=150
              line 445,8.5 520,1 "AD" at=515
              line 445,1.5 520,9 "SRAS" at=455
              vline 500 "LRAS"
              point 480,5
      - title: Each shock leaves its mark
        text: |
          A **demand shock** moves output and the price level in the same direction. A **supply shock** moves them in opposite directions. Falling output with rising prices is **stagflation**.

          When both curves shift, only the effect on which they agree is certain.

          With equations, set the two quantities equal. If demand is $Y = 900 - 4P$ and supply is $Y = 5P$, then $P = 100$ and $Y = 500$. Adding 90 to demand gives $P = 110$ and $Y = 550$. Higher prices absorb part of the shift.
    problems:
      - id: name-the-shock
        title: Four years of data
        skill: 4
        prompt: |
          An economy with no trend in prices or output is hit by one shock at a time. Match each short-run outcome to the shock that could explain it.
        match:
          - left: Output up, prices up
            right: A stock market boom
            why: Wealthier households spend more, shifting AD right along SRAS.
          - left: Output down, prices down
            right: A rise in income taxes
            why: Lower take-home pay shifts AD left along SRAS.
          - left: Output down, prices up
            right: A jump in energy costs
            why: Higher costs shift SRAS left along AD.
          - left: Output up, prices down
            right: A fall in the cost of materials
            why: Lower costs shift SRAS right along AD.
        steps:
          - title: Sort the shocks by whom they reach first
            text: |
              Stock prices and income taxes change what buyers spend. Energy and materials change what production costs.
          - title: Slide along the curve that stays still
            text: |
              A demand shock moves along rising SRAS, so output and prices move together. A supply shock moves along falling AD, so they move apart.
          - title: Use output to tell the direction
            text: |
              The boom and cheaper materials are rightward shifts, which raise output. Higher taxes and costlier energy lower it.
        takeaway: Whether prices move with output or against it tells a demand shock from a supply shock.
      - id: gap-from-graph
        title: Measuring a gap on a graph
        skill: 3
        variants:
          - {Y: 760, Z: 800}
          - {Y: 820, Z: 760}
          - {Y: 780, Z: 840}
        prompt: |
          The crossings in this graph lie on its vertical grid lines. What is the short-run output gap, as a percentage of potential output? Give a recessionary gap as negative.
        figures:
          - alt: AD crosses SRAS at a real GDP of @{Y}. LRAS is vertical at @{Z}.
            plot: |
              x 720..880 "Real GDP ($ billion)" step=20
              y 85..115 "Price level" step=5
              axes height=190
              fn 100 - (x - @{Y})/8 "AD" at=868
              fn 100 + (x - @{Y})/8 "SRAS" at=736
              vline @{Z} "LRAS"
        number:
          answer: 100 * (Y - Z) / Z
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (Y - Z) / Y
              why: That divides by actual output. The gap is measured against potential.
            - value: 100 * (Z - Y) / Z
              why: That subtracts the wrong way round. Output below potential is a negative gap, and output above it is positive.
        verify: near(Z * (1 + answer / 100), Y)
        steps:
          - title: Find where the economy is now
            text: |
              Short-run output is where AD meets SRAS, at \$@{Y} billion.
          - title: Find where it would be once wages had adjusted
            text: |
              LRAS marks a potential of \$@{Z} billion. Output is @{Y < Z ? "below that, so the gap is recessionary" : "above that, so the gap is inflationary"}.
          - title: Express the difference as a share of potential
            text: |
              Potential is the benchmark, so it goes underneath.
              $$\frac{@{Y} - @{Z}}{@{Z}} = @{fix(100 * (Y - Z) / Z, 1)}\%$$
        takeaway: The output gap runs from long-run supply to the crossing of demand and short-run supply.
      - id: two-shocks-together
        title: Two shocks in one quarter
        skill: 4
        kind: chain
        variants:
          - {a: Business confidence collapses, b: the cost of imported parts soars, D: -1, S: -1, key: ydown}
          - {a: The government raises its purchases, b: a drought raises the cost of raw materials, D: 1, S: -1, key: pup}
          - {a: Export orders dry up, b: the cost of electricity falls, D: -1, S: 1, key: pdown}
        prompt: |
          @{a}, and at the same time @{b}. Each event shifts one curve, and the curves have their usual slopes. Which short-run result is **certain**?
        choice:
          pick: key
          options:
            - id: ydown
              text: Real output falls
              why: That is certain only when demand and short-run supply both shift left.
            - id: yup
              text: Real output stays the same
              why: That needs the two shocks to push output in opposite directions by exactly equal amounts.
            - id: pup
              text: The price level rises
              why: That is certain only when demand shifts right and short-run supply shifts left.
            - id: pdown
              text: The price level falls
              why: That is certain only when demand shifts left and short-run supply shifts right.
        verify: 'answer == ((3 * D - S) * (D - 3 * S) > 0 ? (D > S ? "pup" : "pdown") : "ydown")'
        steps:
          - title: Take the change in spending alone
            text: |
              The first event shifts aggregate demand @{D > 0 ? "right, raising" : "left, lowering"} both output and the price level.
          - title: Take the change in costs alone
            text: |
              The second shifts short-run supply @{S > 0 ? "right, raising output and lowering" : "left, lowering output and raising"} the price level.
          - title: Keep the effect that both share
            text: |
              Both push @{D == S ? "output" : "the price level"} @{D > 0 ? "up" : "down"}. What happens to @{D == S ? "the price level" : "output"} depends on which shock is stronger.
        takeaway: With two shocks of unknown size, only one of output and the price level can be predicted.
      - id: prices-absorb-shift
        title: A boom when prices can rise
        skill: 4
        kind: chain
        variants:
          - {a: 3000, b: 10, d: 20, I: 30, k: 3}
          - {a: 2500, b: 15, d: 10, I: 50, k: 2}
          - {a: 4000, b: 10, d: 30, I: 40, k: 4}
        let:
          p: k * I / (b + d)
        prompt: |
          In billions of dollars, aggregate demand is $Y = @{a} - @{b}P$ and short-run supply is $Y = @{d}P$, where $P$ is the price level. Investment rises by @{I}, and the multiplier at a fixed price level is @{k}. By how many billions does short-run equilibrium output rise?
        number:
          answer: d * p
          slips:
            - value: k * I
              why: That is the shift in demand. The rising price level chokes off part of it.
            - value: d * I / (b + d)
              why: That shifts demand by the investment alone, without the consumption that follows.
        verify: near(answer / d, (k * I - answer) / b)
        steps:
          - title: Find the starting point
            text: |
              Setting $@{a} - @{b}P = @{d}P$ gives $P = 100$, and output of @{100 * d}.
          - title: Shift aggregate demand
            text: |
              At each price level, spending rises by $@{k} \times @{I} = @{k * I}$, so demand becomes $Y = @{a + k * I} - @{b}P$.
          - title: Find the new price level
            text: |
              Set the new demand equal to the unchanged supply.
              $$P = \frac{@{a + k * I}}{@{b + d}} = @{100 + p}$$
          - title: Move along short-run supply
            text: |
              Firms add @{d} billion for each point on the price level.
              $$@{d} \times @{p} = @{d * p}$$
        takeaway: When short-run supply slopes up, output rises by less than the shift in aggregate demand.
      - id: shift-to-close-gap
        title: How far demand must move
        skill: 3
        kind: chain
        variants:
          - {Y: 760, Z: 800, p: 5, W: 740}
          - {Y: 760, Z: 820, p: 10, W: 740}
          - {Y: 780, Z: 840, p: 5, W: 740}
        prompt: |
          This economy is below potential. Its SRAS stays where it is. By how many billions must AD shift to the right, in parallel, to bring output to potential? The points needed lie on the grid.
        figures:
          - alt: AD crosses SRAS at an output of @{Y} and a price level of 100. SRAS crosses LRAS at @{Z} and @{100 + p}. At that price level, AD is at @{W}.
            plot: |
              x 720..880 "Real GDP ($ billion)" step=20
              y 85..120 "Price level" step=5
              axes height=200
              fn 100 - (x - @{Y})*@{p}/@{Y - W} "AD" at=@{Y + 25}
              fn 100 + (x - @{Y})*@{p}/@{Z - Y} "SRAS" at=@{p == 10 ? 845 : 862}
              vline @{Z} "LRAS"
        number:
          answer: Z - W
          slips:
            - value: Z - Y
              why: That is the output gap. A shift of that size falls short, because the price level rises.
            - value: Y - W
              why: That is only the spending lost to the higher price level. The gap itself must be filled too.
        verify: near(Z, root(f(y) = (y - Y) * p / (Z - Y) + (y - answer - Y) * p / (Y - W), 600, 1000))
        steps:
          - title: Find the point that the new curve must pass through
            text: |
              Firms supply the potential output of @{Z} only at a price level of @{100 + p}, where SRAS meets LRAS.
          - title: Read today's demand at that price level
            text: |
              At @{100 + p}, buyers now want only @{W}, which is less than the @{Y} that they buy at 100.
          - title: Measure the sideways distance
            text: |
              The shift must cover the gap of @{Z - Y} and the @{Y - W} lost to higher prices.
              $$@{Z} - @{W} = @{Z - W}$$
        takeaway: Closing a gap takes a shift in demand larger than the gap, unless short-run supply is flat.
  - id: adjustment-and-inflation
    title: Adjustment and Inflation
    cards:
      - title: Wages close the gap
        text: |
          When output is above potential, scarce workers win higher wages as contracts are renewed. Costs rise, so short-run aggregate supply shifts left. The economy slides up its demand curve until output is back at potential.

          Below potential, the same process runs in reverse, though slowly, since wages resist falling.

          So a lasting change in demand alters only the price level in the long run. To find that level, put potential output into the **demand** curve. With $Y = 900 - 4P$ and a potential of 460, it is 110.
      - title: The Phillips curve
        text: |
          Inflation $\pi$ depends on expected inflation $\pi_e$, and on how far unemployment $u$ is from its natural rate $u_n$:
          $$\pi = \pi_e - b(u - u_n)$$
          With 2% expected, $b = 0.5$ and unemployment 2 points below the natural rate, inflation is 3%.

          If people then come to expect 3%, the short-run curve shifts up, and the same unemployment brings 4%. Inflation is steady only at the natural rate, so the **long-run** Phillips curve is vertical.
    problems:
      - id: slump-heals
        title: A slump with no policy response
        skill: 5
        prompt: |
          An economy at potential suffers a lasting fall in aggregate demand, and policy does not respond. Order the effects so that each causes the next.
        order:
          - text: With wages fixed, firms cut output and jobs
            why: Sales and prices fall while contracts hold costs up.
          - text: Many workers compete for few openings
            why: The layoffs push unemployment above its natural rate.
          - text: New contracts set lower money wages
            why: A slack labor market weakens workers' bargaining position.
          - text: Short-run aggregate supply shifts right
            why: Lower wages make production profitable at lower prices.
          - text: Falling prices lift spending to potential
            why: The extra supply moves the economy down its new demand curve.
        steps:
          - title: Start with what cannot change quickly
            text: |
              Wages are set by contract, so weaker demand first shows up as lost output and jobs.
          - title: Follow the pressure in the labor market
            text: |
              With more job seekers than usual, wages are bid down as contracts expire.
          - title: Carry the change in costs back to the graph
            text: |
              Lower costs shift short-run supply right. Demand does not shift back, but a lower price level raises the quantity bought.
        takeaway: An economy corrects itself through wages and short-run supply, not through a rebound in demand.
      - id: path-after-shock
        title: Two stages after a shock
        skill: 5
        kind: chain
        variants:
          - {event: 'Exports rise for good, and policy does not respond', one: 'Higher exports shift demand right, along the original supply curve', mid: K, two: 'Output is above potential, so wages rise and short-run supply shifts left', end: L, key: kl}
          - {event: 'Input costs jump, and the central bank later raises demand to restore jobs', one: 'Higher costs shift short-run supply left, along the original demand curve', mid: M, two: 'The central bank shifts demand right before costs can fall', end: L, key: ml}
          - {event: 'Input costs jump, and policy does not respond', one: 'Higher costs shift short-run supply left, along the original demand curve', mid: M, two: 'Output is below potential, so wages fall and short-run supply shifts back', end: J, key: mj}
        prompt: |
          An economy starts at J. @{event}. Potential output is unchanged. Where does the economy go in the short run, and where does it end up?
        figures:
          - alt: J and L are on LRAS, with L higher. K is right of LRAS, on the original SRAS and a higher AD. M is left of LRAS, on the original AD and a higher SRAS. The two higher curves cross at L.
            plot: |
              x 0..12 "Real GDP" bare
              y 0..12 "Price level" bare
              axes nogrid height=220
              line 1.5,8.5 9,1 "AD_1" blue at=8.7
              line 3,11 11,3 "AD_2" blue at=10.7
              line 3,1 11,9 "SRAS_1" orange at=10.7
              line 1.5,3.5 9,11 "SRAS_2" orange at=8.8
              vline 6 "LRAS"
              point 6,4 "J" right
              point 8,6 "K" right
              point 6,8 "L" right
              point 4,6 "M" left
        choice:
          pick: key
          options:
            - id: kl
              text: To K, and then to L
              why: A move to K needs demand to rise first, but this shock is to costs.
            - id: kj
              text: To K, and back to J
              why: That needs demand to rise and then fall back again.
            - id: ml
              text: To M, and then to L
              why: That needs a rise in costs, followed by a policy that raises demand.
            - id: mj
              text: To M, and back to J
              why: That needs demand to stay where it began, but here it rises.
        steps:
          - title: Decide which curve moves first
            text: |
              @{one}. The economy moves to @{mid}.
          - title: Find what closes the gap
            text: |
              @{two}.
          - title: Stop on the long-run curve
            text: |
              Output returns to potential at @{end}, with @{end == "J" ? "the original" : "a permanently higher"} price level.
        takeaway: Output ends at potential either way, and the final position of demand sets the price level.
      - id: long-run-price-level
        title: Prices once wages have adjusted
        skill: 5
        kind: chain
        variants:
          - {a: 3000, b: 10, d: 20, Z: 1920}
          - {a: 2500, b: 15, d: 10, Z: 1060}
          - {a: 5000, b: 20, d: 30, Z: 2880}
        let:
          P: (a - Z) / b
        prompt: |
          In billions of dollars, aggregate demand is $Y = @{a} - @{b}P$, short-run supply is now $Y = @{d}P$, and potential output is @{Z}. Demand does not shift. By how many points does the price level $P$ change between today's short-run equilibrium and the long run? Give a fall as negative.
        number:
          answer: P - 100
          slips:
            - value: Z / d - 100
              why: That moves along today's short-run supply curve, but it is that curve which shifts.
            - value: P
              why: That is the long-run price level itself, not its change.
        verify: 'z = iterate(f(w) = w + (d * ((a + d * w) / (b + d) - w) - Z) / 20, 0, 300); near(answer, d * z / (b + d))'
        steps:
          - title: Find today's equilibrium
            text: |
              Setting $@{a} - @{b}P = @{d}P$ gives $P = 100$, and output of @{100 * d}.
          - title: Decide which curve will move
            text: |
              Output is @{100 * d > Z ? "above potential, so wages rise and short-run supply shifts left" : "below potential, so wages fall and short-run supply shifts right"}. The economy slides along its demand curve.
          - title: Find where demand equals potential
            text: |
              From $@{a} - @{b}P = @{Z}$,
              $$P = \frac{@{a} - @{Z}}{@{b}} = @{P}$$
              The change is $@{P} - 100 = @{P - 100}$ points.
        takeaway: The long-run price level is where aggregate demand crosses long-run supply.
      - id: holding-unemployment-low
        title: Three years of a hot job market
        skill: 6
        kind: chain
        variants:
          - {n: 5, E: 2, b: 0.5, u: 3}
          - {n: 6, E: 3, b: 1, u: 4}
          - {n: 5, E: 3, b: 1, u: 4}
        let:
          g: b * (n - u)
        prompt: |
          The graph shows the short-run (SR) and long-run (LR) Phillips curves in year 1. Policy holds unemployment at @{u}% in years 1, 2 and 3. From year 2 on, people expect the previous year's inflation. What is inflation in year 3? The points needed lie on the grid.
        figures:
          - alt: The straight short-run curve crosses the vertical long-run curve at @{n} percent unemployment and @{E} percent inflation. At @{u} percent unemployment, it shows @{E + g} percent inflation.
            plot: |
              x 2..8 "Unemployment (%)" step=1
              y 0..7 "Inflation (%)" step=1
              fn @{E} - @{b}*(x - @{n}) "SR" at=7.3
              vline @{n} "LR"
        number:
          answer: E + 3 * g
          unit: '%'
          slips:
            - value: E + g
              why: That stays on the curve for year 1, but the curve shifts up as expectations rise.
            - value: E + 2 * g
              why: That is year 2. Expectations catch up once more before year 3.
        verify: near(answer, iterate(f(p) = p - b * (u - n), E, 3))
        steps:
          - title: Read what people expect in year 1
            text: |
              At the natural rate, inflation equals what was expected. The curves cross at @{E}%.
          - title: Find how far inflation outruns expectations
            text: |
              At @{u}% unemployment, the short-run curve gives @{E + g}%. That is @{plural(g, "point")} more than expected.
          - title: Shift the curve each year
            text: |
              In year 2, people expect @{E + g}% and get @{E + 2 * g}%. In year 3, the same excess comes on top of that.
              $$@{E + 2 * g}\% + @{g}\% = @{E + 3 * g}\%$$
        takeaway: Holding unemployment below its natural rate brings rising inflation, not just high inflation.
      - id: cost-of-disinflation
        title: Bringing inflation down
        skill: 6
        kind: chain
        variants:
          - {A: 8, B: 2, N: 4, b: 0.5, n: 5}
          - {A: 9, B: 3, N: 3, b: 0.8, n: 4}
          - {A: 6, B: 2, N: 5, b: 0.4, n: 5}
        let:
          d: (A - B) / N
        prompt: |
          In percent, an economy's Phillips curve is
          $$\pi = \pi_e - @{b}(u - @{n})$$
          People always expect the previous year's inflation, and last year's was @{A}%. What constant unemployment rate, held for the next @{N} years, brings inflation to @{B}% in the last of them?
        number:
          answer: n + d / b
          decimals: 1
          unit: '%'
          slips:
            - value: n + (A - B) / b
              why: That does the whole job in one year. Falling expectations let each year build on the last.
            - value: d / b
              why: That is the unemployment needed on top of the natural rate.
        verify: near(B, iterate(f(p) = p - b * (answer - n), A, N))
        steps:
          - title: See what steady unemployment does each year
            text: |
              Since $\pi_e$ is last year's inflation, inflation falls by $@{b}(u - @{n})$ points every year.
          - title: Share the fall among the years
            text: |
              Each year must remove the same number of points.
              $$\frac{@{A} - @{B}}{@{N}} = @{d}$$
          - title: Find the unemployment that does it
            text: |
              Solve $@{b}(u - @{n}) = @{d}$, in percent.
              $$u = @{n} + \frac{@{d}}{@{b}} = @{fix(n + d / b, 1)}$$
        takeaway: When expectations follow past inflation, lowering it takes a spell of unemployment above the natural rate.
