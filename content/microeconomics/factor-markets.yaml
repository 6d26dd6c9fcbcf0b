skills:
  - Value a worker by marginal revenue product
  - Predict wages and employment after a shift
  - Find the cheapest mix of labor and capital
  - Compare a minimum wage under competition and monopsony
  - Trace a wage gap to skills, conditions or discrimination
  - Measure inequality with Lorenz curves and Gini coefficients
lessons:
  - id: demand-for-labor
    title: Hiring and Wages
    cards:
      - title: What a worker is worth to a firm
        text: |
          A worker's **marginal revenue product** (MRP) is the revenue that hiring them adds. If the firm sells at a fixed price, that is the worker's marginal product times the price:
          $$MRP = MP \times P$$
          Someone who adds 6 baskets an hour, sold at \$4 each, has an MRP of \$24. A firm that takes the wage as given hires while MRP exceeds it.

          If the firm must cut its price to sell more, find MRP from the change in **total revenue**.
      - title: The labor market
        text: |
          Firms demand labor, and workers supply it. Demand is **derived** from the product, so it shifts right when the product's price or workers' marginal product rises. That raises both wages and employment.

          Supply shifts right when more people qualify, or when their other options get worse. That lowers the wage and raises employment. Better pay in a rival occupation shifts it left.
        figures:
          - alt: Labor supply shifts right along a falling labor demand curve, to a lower wage and more workers.
            plot: |
              x 0..11 "Workers" bare
              y 0..10 "Wage" bare
              axes nogrid height=150
              line 1,9 9,1 "D" at=8.5
              line 1,3 7,9 "S_1" at=6.5
              line 3,1 10,8 "S_2" dashed at=9.5
              point 4,6
              point 6,4
    problems:
      - id: how-many-pickers
        title: Hiring apple pickers
        skill: 1
        variants:
          - {p: 3, w: 20, n: 3}
          - {p: 4, w: 18, n: 4}
          - {p: 2, w: 17, n: 2}
        let:
          M: '[12, 10, 8, 5, 2]'
        prompt: |
          The chart shows an orchard's total hourly harvest. It sells apples at \$@{p} a basket, and hires pickers at \$@{w} an hour, its only variable cost. How many pickers give the most profit?
        figures:
          - alt: One to five pickers gather 12, 22, 30, 35 and 37 baskets in all.
            plot: |
              categories "1" "2" "3" "4" "5" title="Pickers"
              y 0..40 "Baskets" step=10
              bars 12 22 30 35 37 values
        number:
          answer: n
          unit: pickers
          slips:
            - value: n + 1
              why: That team's revenue covers its wages on average, but its last picker adds less than the wage.
            - value: '1'
              why: The first picker adds the most, but the second also brings in more than the wage.
        verify: 'G = p * [12, 22, 30, 35, 37] - w * [1, 2, 3, 4, 5]; G[answer] == max(G)'
        steps:
          - title: Find what each picker adds to the harvest
            text: |
              The marginal products are 12, 10, 8, 5 and 2 baskets.
          - title: Put those in dollars
            text: |
              At \$@{p} a basket, they are worth \$@{12 * p}, \$@{10 * p}, \$@{8 * p}, \$@{5 * p} and \$@{2 * p}.
          - title: Hire while a picker brings in more than the wage
            text: |
              Picker @{n} adds \$@{p * M[n]}, which is above \$@{w}. Picker @{n + 1} would add only \$@{p * M[n + 1]}.
        takeaway: Compare the wage with the value of the last worker's output, not the average worker's.
      - id: events-for-carpenters
        title: Four events for carpenters
        skill: 2
        prompt: |
          A city's market for home-building carpenters is competitive, with the usual slopes. Match each event, on its own, to its effect on their wage and employment.
        match:
          - left: New houses sell for more
            right: Wage up, employment up
            why: Each carpenter's output is worth more, so labor demand shifts right.
          - left: Orders for new houses dry up
            right: Wage down, employment down
            why: Less demand for the product means less demand for those who make it.
          - left: Trained carpenters move to the city
            right: Wage down, employment up
            why: Labor supply shifts right, and builders hire more at the lower wage.
          - left: Boatyards offer carpenters better pay
            right: Wage up, employment down
            why: A better alternative shifts the supply to home building left.
        steps:
          - title: Find the events that change what a carpenter is worth
            text: |
              House prices and orders act on builders' demand for labor. The wage and employment then move together.
          - title: Find the events that change who is available
            text: |
              Newcomers and rival employers act on supply. The wage and employment then move in opposite directions.
          - title: Give each shift its direction
            text: |
              Higher house prices and newcomers shift their curves right, and add jobs. Lost orders and boatyard offers shift theirs left.
        takeaway: The product market shifts labor demand, while workers' numbers and alternatives shift labor supply.
      - id: worker-for-price-setter
        title: Another potter at a studio
        skill: 1
        kind: chain
        variants:
          - {A: 20, B: 28, P: 30, N: 27}
          - {A: 30, B: 40, P: 25, N: 23}
          - {A: 24, B: 30, P: 40, N: 36}
        prompt: |
          With two potters, a studio makes @{A} vases a day and sells them at \$@{P} each. With three, it makes @{B}, but must price them all at \$@{N} to sell them. What is the third potter's daily marginal revenue product?
        choice:
          show: '\$@{it}'
          right: {value: B * N - A * P}
          wrong:
            - value: (B - A) * N
              why: That is what the extra vases sell for, but the first @{A} now bring in less.
            - value: (B - A) * P
              why: That sells the extra vases at the old price, as a price taker could.
            - value: B * N
              why: That is the revenue from all three potters.
        verify: answer == (B - A) * N - A * (P - N)
        steps:
          - title: Find the revenue with each team
            text: |
              The price changes, so output alone is not enough.
              $$@{A} \times \$@{P} = \$@{A * P}$$
              $$@{B} \times \$@{N} = \$@{B * N}$$
          - title: Credit the third potter with the change
            text: |
              It is the only revenue that depends on hiring her.
              $$\$@{B * N} - \$@{A * P} = \$@{B * N - A * P}$$
          - title: See why it is less than her vases sell for
            text: |
              They bring in \$@{(B - A) * N}, but the price cut loses \$@{A * (P - N)} on the others.
        takeaway: For a firm with market power, a worker adds less revenue than their output sells for.
      - id: tutors-arrive
        title: More tutors come to town
        skill: 2
        kind: chain
        variants:
          - {a: 900, b: 20, d: 10, N: 60}
          - {a: 1000, b: 15, d: 25, N: 80}
          - {a: 1400, b: 30, d: 20, N: 150}
        let:
          W: a / (b + d)
          V: (a - N) / (b + d)
        prompt: |
          At an hourly wage of $w$ dollars, a city's demand for tutors is $@{a} - @{b}w$, and the supply is $@{d}w$. Then @{N} more tutors arrive, who will work at any wage. Demand does not shift. By how much does total employment rise?
        number:
          answer: b * (W - V)
          unit: tutors
          slips:
            - value: N
              why: All the newcomers work, but the lower wage leads some other tutors to stop.
            - value: d * (W - V)
              why: That is the number of earlier tutors who stop working.
        verify: 'L = a * d / (b + d) + answer; near((a - L) / b, (L - N) / d)'
        steps:
          - title: Find the starting equilibrium
            text: |
              Setting $@{a} - @{b}w = @{d}w$ gives a wage of \$@{W}, with @{d * W} tutors.
          - title: Add the newcomers to supply
            text: |
              They add @{N} at every wage.
              $$@{a} - @{b}w = @{d}w + @{N}$$
              So $w = @{a - N}/@{b + d} = @{V}$.
          - title: Move along the demand curve
            text: |
              Each dollar off the wage creates @{b} jobs.
              $$@{b}(@{W} - @{V}) = @{b * (W - V)}$$
        takeaway: With sloping curves, employment rises by less than the shift in labor supply.
      - id: price-reaches-wages
        title: From the price of crab to the wage
        skill: 2
        kind: chain
        variants:
          - {a: 30, p: 2, q: 4}
          - {a: 36, p: 2, q: 3}
          - {a: 24, p: 3, q: 5}
        let:
          L: p * a / (1 + p)
          N: q * a / (1 + q)
        prompt: |
          A port's crab boats are competitive in all markets. With $L$ deckhands in the port, one more adds $@{a} - L$ pounds of crab an hour. Attracting $L$ deckhands takes an hourly wage of $w = L$ dollars. The price of crab rises from \$@{p} to \$@{q} a pound. What is the new equilibrium wage?
        number:
          answer: N
          unit: $
          slips:
            - value: L * q / p
              why: That raises the wage in proportion to the price, but extra hiring lowers the marginal product.
            - value: L
              why: That is the old wage. Each pound is now worth more, so the demand for labor has shifted.
        verify: near(answer, argmax(f(n) = q * (a * n - n^2 / 2) - n^2 / 2, 0, a), 1e-4)
        steps:
          - title: Turn marginal product into labor demand
            text: |
              Boats will pay up to the value of the extra catch, at the new price.
              $$w = @{q}(@{a} - L)$$
          - title: Meet the supply of deckhands
            text: |
              Supply says that $w = L$, so $@{q * a} - @{q}w = w$.
              $$w = \frac{@{q * a}}{@{q + 1}} = @{N}$$
          - title: Compare with the old wage
            text: |
              The same steps at \$@{p} give \$@{L}. The wage rises by a smaller percentage than the price, since marginal product falls from @{a - L} to @{a - N} pounds.
        takeaway: A higher product price raises labor demand, and the effect is shared between wages and jobs.
  - id: inputs-and-minimum-wages
    title: Input Choices and Minimum Wages
    cards:
      - title: The cheapest way to produce
        text: |
          A firm that can substitute smoothly between labor and capital has the lowest cost when a dollar adds the same output in each:
          $$\frac{MP_L}{w} = \frac{MP_K}{r}$$
          Here $w$ is the wage and $r$ is the rental price of capital. A \$20 worker who adds 60 units gives 3 a dollar. A \$50 machine that adds 100 gives only 2, so the firm should shift toward labor. With just a few methods to choose from, price each one.
      - title: Many employers, or one
        text: |
          In a competitive labor market, a minimum wage above equilibrium cuts hiring and draws in more applicants.

          A **monopsony** is the only employer. To attract another worker it must raise everyone's pay, so its **marginal factor cost** (MFC) exceeds the wage. With supply $w = a + bL$,
          $$MFC = a + 2bL$$
          It hires until MFC equals marginal revenue product (MRP), and pays the wage on the **supply** curve.
      - title: A minimum wage under monopsony
        text: |
          A minimum wage fixes the cost of another worker, for as long as people are willing to work at that wage. This removes a monopsony's reason to hold back, so a moderate minimum can **raise** employment.

          At a binding minimum, employment is the smaller of two numbers: those willing to work, and those whose MRP covers the wage. If 50 are willing and 70 are worth hiring, 50 are hired. A high enough minimum still costs jobs.
    problems:
      - id: rank-the-methods
        title: Four ways to dig a trench
        skill: 3
        prompt: |
          Each method digs the same trench in a day. A worker costs \$200 a day, and a machine \$500. Order the methods by cost, cheapest first.

          | Method | Workers | Machines |
          |---|---|---|
          | J | 12 | 1 |
          | K | 7 | 2 |
          | L | 4 | 3 |
          | M | 3 | 4 |
        order:
          - text: Method L
            why: It costs \$2,300, as its third machine saves \$600 of labor.
          - text: Method K
            why: It costs \$2,400, with three more workers and one machine fewer than L.
          - text: Method M
            why: It costs \$2,600, as its fourth machine replaces only one worker.
          - text: Method J
            why: It costs \$2,900, although it relies most on the cheaper input.
        verify: 'C = [[4, 3], [7, 2], [3, 4], [12, 1]] * [200, 500]; min(diff(C)) > 0'
        steps:
          - title: Find how many workers a machine must replace
            text: |
              A machine costs as much as $500/200 = 2.5$ workers.
          - title: Add machines one at a time
            text: |
              The second replaces 5 workers and the third replaces 3, so both pay. The fourth replaces only 1.
          - title: Confirm with the totals
            text: |
              In dollars, for J, K, L and M,
              $$\begin{aligned} 2400 + 500 &= 2900 \\ 1400 + 1000 &= 2400 \\ 800 + 1500 &= 2300 \\ 600 + 2000 &= 2600 \end{aligned}$$
        takeaway: An input is worth adding when it costs less than the inputs that it replaces.
      - id: competitive-minimum
        title: A minimum wage with many employers
        skill: 4
        variants:
          - {m: 16, b: 5, d: 5}
          - {m: 14, b: 10, d: 5}
          - {m: 16, b: 2.5, d: 2.5}
        let:
          D: 40 - b * (m - 12)
          S: 40 + d * (m - 12)
        prompt: |
          A minimum wage of \$@{m} is set in this competitive labor market. How many people then want a job in it but cannot get one? The points needed lie on the grid.
        figures:
          - alt: Labor demand and supply cross at 40 workers and 12 dollars. At @{m} dollars, demand is at @{D} workers and supply at @{S}.
            plot: |
              x 0..80 "Workers" step=10
              y 4..20 "Wage ($)" step=2
              axes height=190
              fn 12 - (x - 40)/@{b} "D" at=55
              fn 12 + (x - 40)/@{d} "S" at=25
        number:
          answer: S - D
          unit: people
          slips:
            - value: 40 - D
              why: That counts the jobs lost, but not the people whom the higher wage draws in.
            - value: S
              why: That is everyone who wants a job, and @{D} of them get one.
        verify: near(answer, root(f(n) = 12 + (n - 40) / d - m, 0, 80) - root(g(n) = 12 - (n - 40) / b - m, 0, 80))
        steps:
          - title: Read how many are hired
            text: |
              The minimum is above the \$12 equilibrium, so employers cut back from 40 workers to @{D}.
          - title: Read how many want to work
            text: |
              The higher wage raises that number from 40 to @{S}.
          - title: Take the gap
            text: |
              It combines @{40 - D} lost jobs with @{S - 40} new applicants.
              $$@{S} - @{D} = @{S - D}$$
        takeaway: In a competitive market, a binding minimum wage leaves more people seeking work than the jobs it removes.
      - id: swap-machine-for-labor
        title: The saving from one swap
        skill: 3
        kind: chain
        variants:
          - {A: 20, w: 18, B: 80, r: 50}
          - {A: 15, w: 20, B: 45, r: 48}
          - {A: 12, w: 16, B: 60, r: 45}
        let:
          n: B / A
        prompt: |
          At a laundry, an hour of labor costs \$@{w} and adds @{A} shirts. An hour of machine time costs \$@{r} and adds @{B}. These rates hold for small changes. How much does it save by using one more machine hour, and cutting labor to keep output the **same**?
        number:
          answer: n * w - r
          unit: $
          slips:
            - value: n * w
              why: That is the saving in wages, before paying for the machine.
            - value: w - r
              why: That swaps hour for hour, but a machine hour does the work of several labor hours.
        verify: near(answer, B * (w / A - r / B))
        steps:
          - title: Find the labor that a machine hour replaces
            text: |
              It must account for the same @{B} shirts.
              $$\frac{@{B}}{@{A}} = @{n}\ \text{hours}$$
          - title: Set the wages saved against the machine's cost
            text: |
              In dollars,
              $$@{n} \times @{w} - @{r} = @{n * w - r}$$
          - title: Check with output per dollar
            text: |
              A dollar adds about @{fix(B / r, 2)} shirts on machines, and @{fix(A / w, 2)} on labor. The costlier input is the better buy.
        takeaway: Unequal marginal products per dollar mean that the same output can be made for less.
      - id: company-town-wage
        title: The only employer in town
        skill: 4
        kind: chain
        variants:
          - {a: 40, c: 10}
          - {a: 50, c: 8}
          - {a: 33, c: 9}
        let:
          L: (a - c) / 0.3
          W: c + (a - c) / 3
        prompt: |
          A mill is a town's only employer, and pays everyone the same hourly wage. In dollars, labor supply is $w = @{c} + 0.1L$, and marginal revenue product is $@{a} - 0.1L$. What wage maximizes its profit?
        choice:
          show: '\$@{it}'
          right: {value: W}
          wrong:
            - value: a - (a - c) / 3
              why: That is what the last worker is worth to the mill. It can attract them for less.
            - value: (a + c) / 2
              why: That is the competitive wage, which ignores the raise that each hire brings to everyone else.
            - value: c
              why: That is where the supply curve starts, and would attract no workers.
        verify: near(answer, argmax(f(w) = (a - w) * 10 * (w - c) - 0.05 * (10 * (w - c))^2, c, a), 1e-4)
        steps:
          - title: Find the full cost of one more worker
            text: |
              It includes a raise for all the others, so it climbs twice as fast as the wage.
              $$MFC = @{c} + 0.2L$$
          - title: Hire until that reaches the worker's value
            text: |
              From $@{c} + 0.2L = @{a} - 0.1L$,
              $$L = \frac{@{a - c}}{0.3} = @{L}$$
          - title: Pay just enough to attract that many
            text: |
              The wage comes from the supply curve.
              $$w = @{c} + 0.1 \times @{L} = @{W}$$
        takeaway: A monopsony chooses employment from marginal factor cost, and reads the wage from supply.
      - id: monopsony-minimum
        title: A minimum wage with one employer
        skill: 4
        kind: chain
        variants:
          - {m: 14}
          - {m: 22}
          - {m: 16}
        let:
          S: 5 * (m - 4)
          D: 5 * (28 - m)
          N: min(S, D)
        prompt: |
          The graph shows a monopsony's labor supply (S), marginal factor cost (MFC) and marginal revenue product (MRP). A minimum wage of \$@{m} is introduced, and the firm stays open. By how many workers does employment change? Give a fall as negative.
        figures:
          - alt: From 4 dollars, supply rises 2 dollars for every 10 workers, and MFC rises 4. MRP falls from 28 dollars, by 2 dollars for every 10 workers.
            plot: |
              x 0..100 "Workers" step=10
              y 4..28 "Wage ($)" step=2
              axes height=230
              line 0,4 100,24 "S" at=94
              line 0,4 60,28 "MFC" dashed at=55
              line 0,28 100,8 "MRP" at=92
        number:
          answer: N - 40
          unit: workers
          slips:
            - value: N - 60
              why: That starts from the competitive 60 workers, but the monopsony was hiring only 40.
            - value: N
              why: That is the new level of employment, not the change.
        verify: 'R(n) = 28 * n - 0.1 * n^2; near(answer, argmax(f(n) = R(n) - n * max(m, 4 + 0.2 * n), 0, 100) - argmax(g(n) = R(n) - n * (4 + 0.2 * n), 0, 100), 1e-3)'
        steps:
          - title: Find employment without the law
            text: |
              MFC meets MRP at 40 workers, whom the firm can attract for \$12. So the minimum binds.
          - title: Read both limits at the minimum wage
            text: |
              At \$@{m}, there are @{S} people willing to work, and @{D} whose MRP covers the wage.
          - title: Hire as far as both limits allow
            text: |
              Each of the first @{N} workers now costs just \$@{m}, with no raise for the others. Any more would cost more than they add.
              $$@{N} - 40 = @{N - 40}$$
        takeaway: Under monopsony, a moderate minimum wage adds jobs, and a high one removes them.
  - id: wage-gaps-and-inequality
    title: Wage Gaps and Inequality
    cards:
      - title: Why wages differ
        text: |
          **Human capital** is skill gained from education or experience, which raises a worker's output. A credential can also be a **signal**, revealing ability without adding to it. A **compensating differential** is extra pay for an unpleasant or risky job. **Discrimination** is unequal treatment of equally productive people because of a trait such as race or sex.

          To isolate one cause, compare people who are alike in the other ways. If experience explains \$3 of a \$5 gap, the other \$2 could be discrimination, or something that was not measured.
      - title: Picturing inequality
        text: |
          A **Lorenz curve** lines households up from poorest to richest, and plots their **cumulative** share of income. Equal incomes give the diagonal, and more inequality sags further below it.

          The **Gini coefficient** runs from 0 for equality toward 1. With shares as fractions, areas $A$ and $B$ add to 0.5, so
          $$G = \frac{A}{A + B} = 1 - 2B$$
          If $B$ is 0.35, the Gini is 0.3. It depends only on shares, not on how rich the country is.
        figures:
          - alt: Area A lies between the diagonal and a sagging Lorenz curve. Area B lies under the curve.
            plot: |
              x 0..1 "Share of households" step=0.5
              y 0..1 "Share of income" step=0.5
              axes nogrid height=160
              shade x, x^2.4 on=0..1
              line 0,0 1,1 gray dashed
              fn x^2.4 blue
              text 0.52,0.36 "A"
              text 0.8,0.22 "B"
    problems:
      - id: reasons-for-gaps
        title: Four gaps in pay
        skill: 5
        prompt: |
          In each case, the workers are alike in every way not mentioned. Match the higher pay to its best explanation.
        match:
          - left: Welders earn more on night shifts
            right: Compensating differential
            why: Few would accept the worse hours at the same pay.
          - left: Welders earn more once a course speeds them up
            right: Human capital
            why: The training has raised their output.
          - left: A hard but irrelevant degree wins higher offers
            right: Signaling
            why: It teaches nothing for the job, but employers read it as evidence of ability.
          - left: Equally good welders earn more if born locally
            right: Discrimination
            why: The gap follows a trait that affects neither the work nor its conditions.
        steps:
          - title: Ask whether the job itself differs
            text: |
              Only the night shift changes the conditions, so its extra pay makes up for them.
          - title: Ask what each kind of schooling does
            text: |
              The course makes people more productive. The degree only suggests that they were able already.
          - title: See what is left unexplained
            text: |
              Birthplace changes neither output nor conditions here, so paying by it is discrimination.
        takeaway: Explain a wage gap by asking whether the job, the output or only the worker's identity differs.
      - id: share-from-lorenz
        title: One fifth's share of income
        skill: 6
        variants:
          - {C: [5, 15, 30, 50, 100], k: 4, who: second-richest}
          - {C: [4, 10, 20, 40, 100], k: 5, who: richest}
          - {C: [3, 10, 20, 50, 100], k: 3, who: middle}
        prompt: |
          The graph shows a country's Lorenz curve. What percentage of all income goes to the **@{who} fifth** of households? The points needed lie on the grid.
        figures:
          - alt: The poorest 20, 40, 60 and 80 percent of households receive @{C[1]}, @{C[2]}, @{C[3]} and @{C[4]} percent of income.
            plot: |
              x 0..100 "Households, poorest first (%)" step=20
              y 0..100 "Cumulative income (%)" step=10
              axes height=210
              line 0,0 100,100 gray dashed
              line 0,0 20,@{C[1]} 40,@{C[2]} 60,@{C[3]} 80,@{C[4]} 100,100 blue
              scatter 20,@{C[1]} 40,@{C[2]} 60,@{C[3]} 80,@{C[4]} blue
        number:
          answer: C[k] - C[k - 1]
          unit: '%'
          slips:
            - value: C[k]
              why: That is this fifth's income together with that of everyone poorer.
        verify: 'S = diff(concat([0], C)); answer == 100 - (sum(S) - S[k])'
        steps:
          - title: Locate the group on the horizontal axis
            text: |
              The @{who} fifth runs from @{20 * (k - 1)}% to @{20 * k}% of households.
          - title: Read the running total at both ends
            text: |
              The curve is at @{C[k - 1]}% before this group, and at @{C[k]}% once it is included.
          - title: Take what the group adds
            text: |
              The rise across it is its own share.
              $$@{C[k]}\% - @{C[k - 1]}\% = @{C[k] - C[k - 1]}\%$$
        takeaway: A group's income share is the rise of the Lorenz curve across it.
      - id: unexplained-gap
        title: Taking a wage gap apart
        skill: 5
        kind: chain
        variants:
          - {A: 30, B: 25, a: 10, b: 6, r: 0.5, u: 20, v: 45, n: 4}
          - {A: 34, B: 28, a: 12, b: 7, r: 0.8, u: 10, v: 30, n: 5}
          - {A: 27, B: 23, a: 9, b: 4, r: 0.6, u: 25, v: 75, n: 3}
        let:
          X: r * (a - b)
          Y: n * (v - u) / 100
        prompt: |
          At a plant, each year of experience adds \$@{fix(r, 2)} to hourly pay, and night work adds \$@{n}. The table gives averages for two groups. How large would J's lead in hourly pay be if both groups had the same experience and shifts?

          | Average | Group J | Group K |
          |---|---|---|
          | Hourly pay | \$@{A} | \$@{B} |
          | Years | @{a} | @{b} |
          | On nights | @{u}% | @{v}% |
        number:
          answer: A - B - X + Y
          decimals: 2
          unit: $
          slips:
            - value: A - B - X
              why: That allows for experience, but not for the night pay that props up K's average.
            - value: A - B - X - Y
              why: That treats night work as explaining J's lead, but it is K that works more nights.
        verify: near(answer, (A - r * a - n * u / 100) - (B - r * b - n * v / 100))
        steps:
          - title: Find what experience contributes to the gap
            text: |
              Group J has @{a - b} more years, which explains part of its \$@{A - B} lead.
              $$@{a - b} \times \$@{fix(r, 2)} = \$@{fix(X, 2)}$$
          - title: Find what night work contributes
            text: |
              Group K works more nights, which hides some of the gap.
              $$@{(v - u) / 100} \times \$@{n} = \$@{fix(Y, 2)}$$
          - title: Remove both effects
            text: |
              $$@{A - B} - @{X} + @{Y} = @{fix(A - B - X + Y, 2)}$$
              This many dollars could reflect discrimination, or differences that the table does not measure.
        takeaway: Comparing like with like can widen a wage gap as well as narrow it.
      - id: policies-and-gini
        title: Four changes to incomes
        skill: 6
        kind: chain
        prompt: |
          Half of a town's households earn \$20,000, and half earn \$80,000. Each change below is made alone, with no effect on work. Order them by the resulting Gini coefficient, lowest first.
        order:
          - text: Each rich household gives a poor one \$15,000
            why: The poorer half gets 35 of every 100 dollars.
          - text: Every household gains \$25,000
            why: The same sum matters more to the poor, whose share becomes 30%.
          - text: Every household's income doubles
            why: The dollar gap doubles, but the poorer half's share stays at 20%.
          - text: Every household loses \$10,000
            why: The poor lose half of their income, and their share falls to 12.5%.
        verify: 'g(a, b) = (b - a) / (2 * (a + b)); g(35, 65) < g(45, 105) and g(45, 105) < g(40, 160) and g(40, 160) < g(10, 70)'
        steps:
          - title: Find the one number that fixes this Lorenz curve
            text: |
              With two equal groups, it has a single bend, at the poorer half's share of income. A larger share means a lower Gini.
          - title: Work out that share after each change
            text: |
              Take one household of each kind, in thousands. For the gift, the gain, the doubling and the loss,
              $$\begin{aligned} 35/100 &= 0.35 \\ 45/150 &= 0.30 \\ 40/200 &= 0.20 \\ 10/80 &= 0.125 \end{aligned}$$
          - title: Compare with the starting share
            text: |
              It was 0.20. So the gift and the equal gain lower the Gini, doubling leaves it alone, and the equal loss raises it.
        takeaway: The Gini coefficient responds to shares of income, not to gaps in dollars.
      - id: gini-of-two-groups
        title: Inequality between two groups
        skill: 6
        kind: chain
        variants:
          - {p: 0.8, s: 0.4}
          - {p: 0.6, s: 0.3}
          - {p: 0.9, s: 0.45}
        let:
          U: p * s / 2
          V: (1 - p) * (s + 1) / 2
        prompt: |
          The poorest @{100 * p}% of a region's households share @{100 * s}% of its income equally. The other households share the rest equally. What is the Gini coefficient?
        figures:
          - alt: The Lorenz curve runs straight from the origin to (@{p}, @{s}), and then straight to (1, 1).
            plot: |
              x 0..1 "Share of households" step=0.2
              y 0..1 "Share of income" step=0.2
              line 0,0 1,1 gray dashed
              line 0,0 @{p},@{s} 1,1 blue
              point @{p},@{s}
        number:
          answer: 1 - 2 * (U + V)
          decimals: 2
          slips:
            - value: 0.5 - U - V
              why: That is the area between the curve and the diagonal, before dividing by the 0.5 under the diagonal.
            - value: 2 * (U + V)
              why: That uses the area under the curve, which grows as incomes become more equal.
        verify: near(answer, p * (1 - p) * ((1 - s) / (1 - p) - s / p))
        steps:
          - title: Find the area under each piece of the curve
            text: |
              The first is a triangle, and the second a trapezoid.
              $$\tfrac12 \times @{p} \times @{s} = @{U}$$
              $$@{1 - p} \times \frac{@{s} + 1}{2} = @{V}$$
          - title: Find the area between the curve and the diagonal
            text: |
              The whole triangle under the diagonal has an area of 0.5.
              $$0.5 - @{U} - @{V} = @{0.5 - U - V}$$
          - title: Express it as a share of that triangle
            text: |
              This puts it on a scale from 0 to 1.
              $$G = \frac{@{0.5 - U - V}}{0.5} = @{fix(1 - 2 * (U + V), 2)}$$
        takeaway: The Gini coefficient is twice the area between the Lorenz curve and the diagonal.
