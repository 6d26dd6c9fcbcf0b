skills:
  - Get marginal utility from total utility
  - Spend a budget by comparing marginal utility per dollar
  - Follow a budget line as income and prices change
  - Find the best affordable bundle with indifference curves
  - Split a price change into substitution and income effects
  - Add individual demands into a market demand
lessons:
  - id: marginal-utility
    title: Getting the Most from a Dollar
    cards:
      - title: Total and marginal utility
        text: |
          **Utility** is a score for satisfaction, counted in **utils**. **Marginal utility** is what one more unit adds:
          $$MU = \frac{\text{change in total utility}}{\text{change in quantity}}$$
          If one, two and three cookies give totals of 10, 16 and 18, their marginal utilities are 10, 6 and 2. This is **diminishing marginal utility**. The total still rises as long as marginal utility is positive, and falls only when it turns negative.
      - title: Compare utility per dollar
        text: |
          To get the most from a budget, spend each dollar where it adds the most utility. At the best bundle, the money is all spent and, as nearly as whole units allow,
          $$\frac{MU_x}{P_x} = \frac{MU_y}{P_y}$$
          A \$6 sandwich that adds 30 utils gives 5 a dollar. A \$2 apple that adds 14 gives 7, so it is the better buy. Buying more apples lowers their marginal utility, until the two ratios meet.
    problems:
      - id: utility-of-more-rides
        title: What more rides add
        skill: 1
        variants:
          - {a: 2, b: 4, A: 60, B: 100}
          - {a: 4, b: 6, A: 100, B: 126}
          - {a: 6, b: 8, A: 126, B: 136}
        prompt: |
          The table shows Kai's total utility from rides at a fair. What is his marginal utility **per ride** in going from @{a} rides to @{b}?

          | Rides | Total utility |
          |---|---|
          | 2 | 60 |
          | 4 | 100 |
          | 6 | 126 |
          | 8 | 136 |
        number:
          answer: (B - A) / 2
          unit: utils
          slips:
            - value: B - A
              why: That is what the two extra rides add together.
            - value: B / b
              why: That is the average over all @{b} rides, including the more enjoyable early ones.
        verify: iterate(f(u) = u + answer, A, b - a) == B
        steps:
          - title: Find how much the total rises
            text: |
              He already had @{A} utils, so the extra rides add $@{B} - @{A} = @{B - A}$.
          - title: Share the rise among the extra rides
            text: |
              The table moves two rides at a time.
              $$MU = \frac{@{B - A}}{@{b} - @{a}} = @{(B - A) / 2}$$
          - title: Compare with his earliest rides
            text: |
              The first two averaged 30 utils each. His marginal utility is diminishing, although his total still rises.
        takeaway: Marginal utility is the change in the total divided by the change in quantity.
      - id: read-utility-graph
        title: Slices of pizza
        skill: 1
        prompt: |
          The chart shows Lena's **total** utility from pizza, which is zero with none. Match each slice to the statement about its marginal utility.
        figures:
          - alt: With one to six slices, total utility is 10, 24, 32, 36, 36 and 31.
            plot: |
              categories "1" "2" "3" "4" "5" "6" title="Slices eaten"
              y 0..40 "Total utility" step=10
              bars 10 24 32 36 36 31 values
        match:
          - left: Slice 2
            right: It is the greatest
            why: It adds 14 utils, the largest step in the chart.
          - left: Slice 3
            right: It has fallen, but is positive
            why: It adds 8 utils, down from 14.
          - left: Slice 5
            right: It is zero
            why: The total stays at its peak of 36.
          - left: Slice 6
            right: It is negative
            why: The total is still high, but drops by 5.
        steps:
          - title: Look at the steps between the bars
            text: |
              A bar's height is the total so far. A slice's own contribution is the change from the bar before.
          - title: List those changes
            text: |
              The six slices add 10, 14, 8, 4, 0 and $-5$ utils.
          - title: Relate them to the peak
            text: |
              Marginal utility starts to fall at slice 3, well before the total stops rising at slice 5.
        takeaway: Total utility peaks where marginal utility runs out, not where it is greatest.
      - id: rebalance-spending
        title: Coffee or bagels
        skill: 2
        variants:
          - {a: 24, p: 4, b: 18, q: 2, key: bagel}
          - {a: 21, p: 3, b: 25, q: 5, key: coffee}
          - {a: 30, p: 5, b: 12, q: 2, key: stay}
        prompt: |
          Omar spends his whole breakfast budget on coffee at \$@{p} and bagels at \$@{q}. His marginal utility is now @{a} for coffee and @{b} for bagels, and both diminish smoothly. Which small change, if any, raises his utility within the budget?
        choice:
          pick: key
          options:
            - id: coffee
              text: More coffee and fewer bagels
              why: That needs coffee to give more utility for each dollar, whatever it gives for each cup.
            - id: bagel
              text: More bagels and less coffee
              why: That needs bagels to give more utility for each dollar, which neither price nor marginal utility shows alone.
            - id: stay
              text: None, as this mix is best
              why: That needs the last dollar spent on each good to add the same utility.
            - id: both
              text: More coffee and more bagels too
              why: His budget is already spent, so more of one means less of the other.
        verify: 'g = a - b * p / q; answer == (g > 0 ? "coffee" : (g < 0 ? "bagel" : "stay"))'
        steps:
          - title: Put both goods on the same footing
            text: |
              Their prices differ, so compare utils for a dollar. Coffee gives $@{a}/@{p} = @{a / p}$, and bagels give $@{b}/@{q} = @{b / q}$.
          - title: Imagine moving one dollar
            text: |
              Moving it from coffee to bagels loses @{a / p} utils and gains @{b / q}.
          - title: Choose the direction that gains
            text: |
              @{key == "stay" ? "Neither direction gains anything, so he already has the best mix" : (key == "bagel" ? "That is a gain, so he should shift toward bagels" : "That is a loss, so he should shift the other way, toward coffee")}.
        takeaway: Compare marginal utility per dollar, not marginal utility alone.
      - id: spend-the-budget
        title: Tacos and juice
        skill: 2
        kind: chain
        variants:
          - {M: 12, t: 2, j: 2}
          - {M: 18, t: 3, j: 3}
          - {M: 8, t: 1, j: 2}
        let:
          T: '[40, 68, 88, 96]'
          J: '[22, 38, 50, 56]'
        prompt: |
          Tacos cost \$4 and juices \$2. The table gives Zoe's **total** utility from each good, and her overall utility is their sum. She wants at most four of each. What is the most utility that she can get for \$@{M}?

          | Quantity | Tacos | Juices |
          |---|---|---|
          | 1 | 40 | 22 |
          | 2 | 68 | 38 |
          | 3 | 88 | 50 |
          | 4 | 96 | 56 |
        number:
          answer: T[t] + J[j]
          unit: utils
          slips:
            - value: 'T[t + 1] + (j == 3 ? 22 : 0)'
              why: That buys as many tacos as possible. They add more for each unit, but cost twice as much.
        verify: 'U = [0, 40, 68, 88, 96]; V = [0, 22, 38, 50, 56]; answer == max(map(0:floor(M / 4), f(k) = U[k + 1] + V[min(4, (M - 4 * k) / 2) + 1]))'
        steps:
          - title: Find what each unit adds for a dollar
            text: |
              Take the differences between the totals, and divide by the price.

              | Unit | Taco | Juice |
              |---|---|---|
              | 1 | 10 | 11 |
              | 2 | 7 | 8 |
              | 3 | 5 | 6 |
              | 4 | 2 | 3 |
          - title: Buy from the best ratio downward
            text: |
              The money runs out at @{plural(t, "taco")} and @{plural(j, "juice")}.
              $$@{t} \times \$4 + @{j} \times \$2 = \$@{M}$$
          - title: Read the totals for that bundle
            text: |
              Each entry already includes the earlier units.
              $$@{T[t]} + @{J[j]} = @{T[t] + J[j]}$$
        takeaway: Turn totals into marginal utility per dollar before deciding what to buy.
      - id: equalize-with-algebra
        title: Rice and lentils by the pound
        skill: 2
        kind: chain
        variants:
          - {a: 20, b: 28, M: 21}
          - {a: 18, b: 28, M: 24}
          - {a: 24, b: 38, M: 35}
        let:
          k: 2 * a - b
          X: (M + 2 * k) / 5
        prompt: |
          Ines spends \$@{M} on $r$ pounds of rice at \$1 a pound and $n$ pounds of lentils at \$2, and can buy fractions of a pound. Her marginal utilities are $@{a} - r$ for rice and $@{b} - n$ for lentils. How much rice gives her the most utility?
        number:
          answer: X
          decimals: 1
          unit: lb
          slips:
            - value: (M - 2 * (b - a)) / 3
              why: That makes the two marginal utilities equal, but lentils cost twice as much and must add twice as much.
            - value: M / 2
              why: That splits the money equally. It is the utility from the last dollar that must be equal.
        verify: near(answer, argmax(f(r) = a * r - r^2 / 2 + b * (M - r) / 2 - (M - r)^2 / 8, 0, M), 1e-4)
        steps:
          - title: Make the last dollar equally useful in both
            text: |
              Divide each marginal utility by its price.
              $$@{a} - r = \frac{@{b} - n}{2}$$
          - title: Write lentils in terms of rice
            text: |
              Doubling gives $@{2 * a} - 2r = @{b} - n$, so
              $$n = 2r - @{k}$$
          - title: Spend the whole budget
            text: |
              Put that into $r + 2n = @{M}$.
              $$5r - @{2 * k} = @{M}$$
              $$r = \frac{@{M + 2 * k}}{5} = @{X}\ \text{lb}$$
        takeaway: Equal utility per dollar fixes the mix, and the budget fixes the amounts.
  - id: budgets-and-preferences
    title: Budgets and Preferences
    cards:
      - title: The budget line
        text: |
          With income $M$, the bundles that use all of it lie on the **budget line**:
          $$P_x\,x + P_y\,y = M$$
          Each end is income divided by that good's price. With \$30, and prices of \$3 and \$5, they are at 10 and 6 units.

          The line's steepness, $P_x/P_y$, is the amount of $y$ that one more $x$ costs. A change in income shifts the line in parallel. A change in one price swings only that good's end.
      - title: Reach the highest curve
        text: |
          An **indifference curve** joins equally good bundles, and curves further out are better. Its steepness is the **marginal rate of substitution**: the most $y$ that you would give up for one more $x$.

          With bowed curves, a best bundle containing both goods is where the budget line just touches a curve:
          $$MRS = \frac{P_x}{P_y}$$
          If the MRS is higher than that, buy more $x$. If it stays higher all along the line, buy only $x$.
        figures:
          - alt: A budget line cuts through a low indifference curve, and just touches a higher one at the best bundle.
            plot: |
              x 0..10 "x" bare
              y 0..10 "y" bare
              axes nogrid height=150
              line 0,8 8,0 blue
              fn 16/x on=1.7..9.5 orange
              fn 7/x on=0.75..9.5 gray thin
              point 4,4 "Best" above-right
    problems:
      - id: price-from-budget-line
        title: A price hidden in a budget line
        skill: 3
        variants:
          - {X: 4, Y: 10, p: 15}
          - {X: 8, Y: 6, p: 9}
          - {X: 6, Y: 12, p: 20}
        prompt: |
          The graph shows Theo's monthly budget line for books and movies, with its ends on the grid. A book costs \$@{p}. What does a movie cost?
        figures:
          - alt: The budget line runs from @{Y} movies with no books to @{X} books with no movies.
            plot: |
              x 0..10 "Books" step=2
              y 0..14 "Movies" step=2
              line 0,@{Y} @{X},0
        number:
          answer: p * X / Y
          unit: $
          slips:
            - value: p * Y / X
              why: That has the ratio upside down. The good of which he can afford more is the cheaper one.
            - value: p * X
              why: That is his whole budget.
        verify: near(p * X / 2 + answer * Y / 2, p * X)
        steps:
          - title: Use one end to find the budget
            text: |
              Buying only books, he can afford @{X}.
              $$@{X} \times \$@{p} = \$@{p * X}$$
          - title: Spend the same money at the other end
            text: |
              It buys @{Y} movies, so in dollars each costs
              $$\frac{@{p * X}}{@{Y}} = @{p * X / Y}$$
        takeaway: Each end of a budget line is the same income divided by a different price.
      - id: budget-line-moves
        title: Four changes to a budget
        skill: 3
        kind: chain
        prompt: |
          A budget line has food on the horizontal axis and clothing on the vertical axis. Match each change to its effect on the line.
        match:
          - left: Income and both prices double
            right: It does not move
            why: Twice the money buys the same amounts at twice the prices.
          - left: Both prices double
            right: It shifts in, in parallel
            why: Both ends are halved, just as if income had been.
          - left: Income and food's price double
            right: Only the clothing end moves out
            why: The two changes cancel for food, but the income buys twice the clothing.
          - left: Food's price is halved
            right: Only the food end moves out
            why: A person who buys only clothing gains nothing from cheaper food.
        steps:
          - title: Describe the line by its two ends
            text: |
              Each end is income over that good's price, so it moves only when this ratio does.
          - title: Take the changes that treat both goods alike
            text: |
              Doubling both prices halves both ratios. Doubling income as well restores them.
          - title: Take the changes that alter the relative price
            text: |
              Halving food's price doubles only the food ratio. Doubling income along with food's price doubles only the clothing ratio.
        takeaway: A budget line depends only on income relative to each price.
      - id: four-bundles
        title: Ranking four bundles
        skill: 4
        prompt: |
          The graph shows a straight budget line and three of a shopper's indifference curves. She prefers more of each good. Match each bundle to its description.
        figures:
          - alt: J is where the lowest curve crosses the budget line. K is on that same curve, below the line. L is where the middle curve touches the line. M is on the highest curve, above the line.
            plot: |
              x 0..12 "Fruit" bare
              y 0..12 "Bread" bare
              axes nogrid height=210
              line 0,10 10,0 blue
              fn 9/x on=0.8..11.5 orange thin
              fn 25/x on=2.2..11.5 orange thin
              fn 45/x on=4..11.5 orange thin
              point 1,9 "J" above-right
              point 3,3 "K" below-left
              point 5,5 "L" above-right
              point 7.5,6 "M" above-right
        match:
          - left: Bundle J
            right: Spends it all, on a poor mix
            why: It is on the budget line, but sliding toward more fruit reaches higher curves.
          - left: Bundle K
            right: Leaves some money unspent
            why: It is as good as J, yet lies inside the budget line.
          - left: Bundle L
            right: The best that she can afford
            why: The budget line touches its curve, and reaches no higher one.
          - left: Bundle M
            right: Preferred, but out of reach
            why: It is on the highest curve, beyond the budget line.
        steps:
          - title: Use the line to sort the bundles by cost
            text: |
              K costs less than her income, J and L cost all of it, and M costs more.
          - title: Use the curves to sort them by preference
            text: |
              J and K tie on the lowest curve. L is better, and M is better still.
          - title: Compare the two that use the whole budget
            text: |
              At J her curve is steeper than the line, so fruit is worth more to her than it costs. At L the slopes match, and no swap helps.
        takeaway: Where an indifference curve crosses the budget line, a better bundle is affordable.
      - id: tangent-bundle
        title: Swims and saunas
        skill: 4
        kind: chain
        variants:
          - {k: 2, p: 4, q: 8, M: 120}
          - {k: 3, p: 6, q: 4, M: 96}
          - {k: 4, p: 10, q: 5, M: 100}
        let:
          r: p / q / k
          X: M / (p + q * r)
        prompt: |
          Ari spends \$@{M} a month on $x$ swims at \$@{p} each and $y$ saunas at \$@{q} each. His marginal rate of substitution, in saunas for one more swim, is $@{k}y/x$. How many swims are in his best bundle?
        number:
          answer: round(X, 6)
          unit: swims
          slips:
            - value: M / 2 / p
              why: That splits the money equally, where he would still give up more for a swim than it costs.
            - value: M / (p + q * q / p / k)
              why: That has the price ratio upside down. The cost of a swim in saunas has the swim's price on top.
        verify: near(answer, argmax(f(s) = s^k * (M - p * s) / q, 0, M / p), 1e-4)
        steps:
          - title: Match his own trade-off to the market's
            text: |
              At the best bundle, a swim is worth just the saunas that it costs.
              $$\frac{@{k}y}{x} = \frac{@{p}}{@{q}}$$
              So $y = @{r}x$.
          - title: Put that mix into the budget
            text: |
              The bundle must also use all of his money.
              $$@{p}x + @{q}(@{r}x) = @{M}$$
          - title: Solve for the swims
            text: |
              Each swim, with its share of a sauna, takes \$@{fix(p + q * r, 2)}.
              $$x = \frac{@{M}}{@{p + q * r}} = @{X}$$
        takeaway: Tangency and the budget line are two equations for the two quantities.
      - id: perfect-substitutes
        title: Two sizes of bottle
        skill: 4
        kind: chain
        variants:
          - {k: 3, p: 5, q: 2, M: 60, key: large}
          - {k: 2, p: 5, q: 2, M: 40, key: small}
          - {k: 3, p: 6, q: 2, M: 48, key: any}
        prompt: |
          Bea always regards one large bottle of juice as exactly as good as @{k} small ones. Large bottles cost \$@{p} and small ones \$@{q}. What is the best way for her to spend all of a \$@{M} juice budget?
        choice:
          pick: key
          options:
            - id: large
              text: Only large bottles will do
              why: That needs a large bottle to cost less than the @{k} small ones that it replaces.
            - id: small
              text: Only small bottles will do
              why: That needs @{k} small bottles to cost less than the large one that they replace.
            - id: any
              text: Every mix is equally good
              why: That needs her rate of substitution to equal the price ratio.
            - id: half
              text: Only an even split of the money will do
              why: Her indifference curves are straight, so variety has no value of its own to her.
        verify: 'a = k * M / p; b = M / q; answer == (a > b ? "large" : (a < b ? "small" : "any"))'
        steps:
          - title: Find the shape of her indifference curves
            text: |
              She always swaps at @{k} small bottles for a large one, so they are straight lines.
          - title: Find the rate at which the store swaps them
            text: |
              A large bottle costs as much as $@{p}/@{q} = @{p / q}$ small ones. That is @{key == "any" ? "exactly" : (key == "large" ? "less than" : "more than")} what it is worth to her, however many she has.
          - title: Check the two ends of the budget line
            text: |
              She can buy @{M / q} small bottles, or @{M / p} large ones that are as good as @{k * M / p} small. @{key == "any" ? "The ends tie, and so does every mix between them" : "Every mix lies between these, so the better end is best"}.
        takeaway: With perfect substitutes, buy only the better value, unless the two are exactly tied.
  - id: from-choice-to-demand
    title: From Choices to Demand
    cards:
      - title: Two effects of a price change
        text: |
          The **substitution effect** moves you along your original indifference curve, toward the good that is now relatively cheaper.

          The **income effect** is the rest of the change, caused by gaining or losing buying power. A price rise makes you poorer, so it cuts purchases of a normal good, but raises those of an inferior one.

          Suppose that a price rise cuts your purchases from 10 to 5. With just enough extra cash to be as well off as before, you would buy 7. Substitution accounts for 3 units, and income for 2.
      - title: Add demands sideways
        text: |
          **Market demand** adds the quantities that all buyers want at the **same price**. Write each demand as a quantity before adding.

          Nobody buys a negative amount. If one buyer wants $8 - P$ and another $4 - P$, then at \$2 they want $6 + 2 = 8$. At \$6 only the first buys, and the total is 2. The market curve has a kink at the price where the second buyer enters.
        figures:
          - alt: Market demand falls from 8 dollars to a kink at 4 units and 4 dollars, then more gently to 12 units at a zero price.
            plot: |
              x 0..12 "Quantity" step=2
              y 0..8 "Price ($)" step=2
              axes height=130
              line 0,8 4,4 12,0 "Market" at=8
              point 4,4
    problems:
      - id: direction-of-effects
        title: Two pulls on one purchase
        skill: 5
        variants:
          - {good: canned soup, type: an inferior, dir: rises, s: -1, n: -1, key: lm}
          - {good: fresh fish, type: a normal, dir: rises, s: -1, n: 1, key: ll}
          - {good: instant coffee, type: an inferior, dir: falls, s: 1, n: -1, key: ml}
        prompt: |
          For Dana, @{good} is @{type} good. Its price @{dir}, while her money income and other prices stay the same. How does each effect change the amount of it that she buys?
        choice:
          pick: key
          options:
            - id: lm
              text: Substitution lowers it, income raises it
              why: That describes a rise in the price of an inferior good.
            - id: ll
              text: Substitution lowers it, income lowers it
              why: That describes a rise in the price of a normal good.
            - id: ml
              text: Substitution raises it, income lowers it
              why: That describes a fall in the price of an inferior good.
            - id: mm
              text: Substitution raises it, income raises it
              why: That describes a fall in the price of a normal good.
        steps:
          - title: Look at the relative price alone
            text: |
              Compared with other goods, @{good} is now @{s > 0 ? "cheaper, so she substitutes toward" : "costlier, so she substitutes away from"} it.
          - title: Look at her buying power
            text: |
              The same money now buys @{s > 0 ? "more" : "less"}, so in effect she is @{s > 0 ? "richer" : "poorer"}.
          - title: Apply the kind of good
            text: |
              Someone @{s > 0 ? "richer" : "poorer"} buys @{s * n > 0 ? "more" : "less"} of @{type} good. The two effects @{n > 0 ? "reinforce" : "oppose"} each other.
        takeaway: The two effects work together for a normal good, and against each other for an inferior one.
      - id: two-groups-of-buyers
        title: Students and commuters
        skill: 6
        variants:
          - {n: 20, m: 10, P: 8}
          - {n: 10, m: 30, P: 9}
          - {n: 30, m: 20, P: 7}
        prompt: |
          At a price of $P$ dollars, each of @{n} students demands $12 - 2P$ scooter rides a month, and each of @{m} commuters demands $20 - P$, whenever those amounts are positive. How many rides does the market demand at \$@{P}?
        number:
          answer: m * (20 - P)
          unit: rides
          slips:
            - value: m * (20 - P) + n * (12 - 2 * P)
              why: That lets the students buy a negative number of rides. They simply buy none.
            - value: 20 - P
              why: That is the demand of one commuter.
        verify: 'answer == sumOf(f(k) = max(0, k <= n ? 12 - 2 * P : 20 - P), 1, n + m)'
        steps:
          - title: Check who is in the market
            text: |
              A student's demand reaches zero at $12/2 = 6$ dollars. At \$@{P}, students take no rides.
          - title: Find what each remaining buyer wants
            text: |
              A commuter takes $20 - @{P} = @{20 - P}$ rides.
          - title: Add across the buyers
            text: |
              All of them face the same price.
              $$@{n} \times 0 + @{m} \times @{20 - P} = @{m * (20 - P)}$$
        takeaway: A buyer who is priced out adds zero to market demand, never a negative amount.
      - id: income-effect-on-graph
        title: Splitting a fall in purchases
        skill: 5
        kind: chain
        variants:
          - {X: 16, Y: 8}
          - {X: 24, Y: 8}
          - {X: 32, Y: 8}
        let:
          a: X / 2
          b: X / 4
          c: X / 8
        prompt: |
          The price of tea rises, and Jo moves from bundle J to L. The dashed line is parallel to her new budget line, and touches her original indifference curve at K. By how many cups does the **income effect** reduce her tea?
        figures:
          - alt: J is at @{a} cups on the original budget line. K is at @{b} cups on the same indifference curve. L is at @{c} cups on the steeper new budget line.
            plot: |
              x 0..@{X} "Cups of tea" ticks=@{c},@{b},@{a},@{X}
              y 0..14 "Other goods" bare
              axes nogrid height=210
              line 0,@{Y} @{X},0 blue
              line 0,@{Y} @{X / 4},0 blue
              line @{X / 10},12.8 @{X * 0.45},1.6 gray dashed
              fn @{2 * X}/x on=@{X * 0.15}..@{X * 0.95} orange
              fn @{X / 2}/x on=@{X * 0.055}..@{X * 0.36} orange thin
              line @{a},0 @{a},4 gray dotted thin
              line @{b},0 @{b},8 gray dotted thin
              line @{c},0 @{c},4 gray dotted thin
              point @{a},4 "J" above-right
              point @{b},8 "K" above-right
              point @{c},4 "L" above-right
        number:
          answer: b - c
          unit: cups
          slips:
            - value: a - b
              why: That is the move along her original indifference curve, which is the substitution effect.
            - value: a - c
              why: That is the whole change, which includes the substitution effect.
        verify: near(answer, argmin(f(t) = 4 * Y / X * t + X * Y / 4 / t, 0.1, X) - argmax(g(t) = t * (Y - 4 * Y / X * t), 0, X / 4), 1e-4)
        steps:
          - title: Find the move caused by relative prices alone
            text: |
              From J to K she faces the new prices, but is as well off as before. That fall from @{a} to @{b} cups is substitution.
          - title: Find the move caused by buying power alone
            text: |
              K and L lie on parallel lines, so they share the same prices and differ only in income.
          - title: Measure that move along the tea axis
            text: |
              She buys less when poorer, so tea is a normal good for her.
              $$@{b} - @{c} = @{b - c}$$
        takeaway: The income effect is the move between two parallel budget lines.
      - id: price-for-two-buyers
        title: Selling a catch to two restaurants
        skill: 6
        kind: chain
        variants:
          - {N: 50}
          - {N: 30}
          - {N: 40}
        let:
          P: (140 - N) / 10
        prompt: |
          Two restaurants are the only buyers of a catch of @{N} pounds of fish, and both take the price as given. Their demand lines have their ends on the grid. At what price per pound do they together want exactly the whole catch?
        figures:
          - alt: The bistro's demand runs from 16 dollars at zero to 80 pounds at a zero price. The diner's runs from 12 dollars at zero to 60 pounds at a zero price.
            plot: |
              x 0..80 "Pounds" step=10
              y 0..18 "Price ($)" step=2
              axes legend height=180
              line 0,16 80,0 "Bistro"
              line 0,12 60,0 "Diner" dashed
        number:
          answer: P
          unit: $
          slips:
            - value: 28 - 2 * N / 5
              why: That adds the two prices at one quantity. Buyers of a private good share a price, and their quantities add.
            - value: 14 - N / 5
              why: That averages the two lines' heights at @{N} pounds, as if each restaurant took the whole catch.
        verify: near(max(0, 80 * (1 - answer / 16)) + max(0, 60 * (1 - answer / 12)), N)
        steps:
          - title: Write each line as a quantity
            text: |
              Each restaurant buys 5 pounds less for every extra dollar. The bistro wants $80 - 5P$, and the diner $60 - 5P$.
          - title: Add them at a common price
            text: |
              Up to \$12, neither amount is negative, so the market wants
              $$Q = 140 - 10P$$
          - title: Set that equal to the catch
            text: |
              $$P = \frac{140 - @{N}}{10} = @{P}$$
              The bistro takes @{80 - 5 * P} pounds and the diner @{60 - 5 * P}.
        takeaway: Build market demand by adding quantities at each price, and only then solve for the price.
      - id: rebate-and-gasoline
        title: A price rise with a rebate
        skill: 5
        kind: chain
        prompt: |
          Gasoline rises from \$3 to \$4 a gallon. Sam had been buying 50 gallons a month, so his employer adds a fixed \$50 to his monthly pay. Other prices are unchanged, and his indifference curves are smooth and bowed toward the origin. Compared with before the rise, what happens?
        choice:
          right: He buys less gasoline, and is better off
          wrong:
            - text: He buys the same amount, and is as well off
              why: He could do that, but his last gallon is worth only \$3 to him and now costs \$4.
            - text: He buys less gasoline, and is worse off
              why: His old bundle is still affordable, so whatever he chooses cannot be worse.
            - text: He buys more gasoline, and is better off
              why: Any affordable bundle with more gasoline was affordable before too, and he turned it down.
        steps:
          - title: Test whether the old bundle is affordable
            text: |
              His 50 gallons cost \$50 more, which the extra pay just covers. The new budget line passes through his old bundle.
          - title: Compare the slopes at that bundle
            text: |
              He chose it when a gallon cost \$3, so that is what his last gallon is worth to him. Giving it up now frees \$4.
          - title: Follow the move that gains
            text: |
              Swapping some gasoline for other goods takes him above his old indifference curve.
        takeaway: Cash can restore buying power after a price rise, but the substitution effect remains.
