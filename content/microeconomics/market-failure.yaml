skills:
  - Find the efficient quantity when others are affected
  - Set a tax or subsidy that corrects an externality
  - Predict the result of bargaining or permit trading
  - Classify goods as rival or excludable
  - Find the efficient amount of a public good
  - Tell adverse selection from moral hazard
lessons:
  - id: externalities
    title: Costs and Benefits to Others
    cards:
      - title: What the market leaves out
        text: |
          An **externality** is a cost or benefit that falls on people outside a trade. **Marginal social cost** (MSC) is the sellers' marginal cost plus any external cost. **Marginal social benefit** (MSB) is the buyers' marginal benefit plus any external benefit.

          The efficient quantity has $MSB = MSC$. A market makes too much of a good with external costs, and too little of one with external benefits. The **deadweight loss** is the area between MSB and MSC over those units.
        figures:
          - alt: Marginal social cost lies above supply. It meets demand at 3 units, while supply meets demand at 4. The triangle between social cost and demand from 3 to 4 units is shaded.
            plot: |
              x 0..7 "Quantity" step=1
              y 0..12 "Price ($)" step=2
              axes nogrid
              polygon 3,7 4,8 4,6 fill red
              line 0,10 7,3 "D" blue at=6.5
              line 0,2 7,9 "S" orange at=6.5
              line 0,4 7,11 "MSC" green dashed at=5.5
      - title: Put a price on it
        text: |
          A **corrective tax** makes people face the cost that they impose. It should equal the marginal external cost **at the efficient quantity**. An external benefit calls for a subsidy, set in the same way.

          With demand $P = 10 - Q$ and supply $P = 2 + Q$, a market makes 4 units. If each does \$2 of harm, then $10 - Q = 4 + Q$ gives an efficient 3 units. A \$2 tax gets there. Some harm remains, since those units are worth their full cost.
    problems:
      - id: efficient-cement
        title: Dust from cement
        skill: 1
        variants:
          - {H: 18, L: 2, E: 4}
          - {H: 18, L: 2, E: 8}
          - {H: 16, L: 4, E: 8}
        let:
          M: (H - L) / 0.4
          Q: (H - L - E) / 0.4
        prompt: |
          The graph shows private demand and supply for cement. Making each bag also does \$@{E} of dust damage to neighbors. What is the efficient number of bags? The points needed lie on the grid.
        figures:
          - alt: Demand falls from @{H} dollars, and supply rises from @{L} dollars, each by 2 dollars for every 10 bags.
            plot: |
              x 0..70 "Bags" step=10
              y 0..20 "Price ($)" step=2
              axes height=200
              fn @{H} - 0.2*x "D" at=64
              fn @{L} + 0.2*x "S" at=64
        number:
          answer: Q
          unit: bags
          slips:
            - value: M
              why: That is the market's output, which ignores the neighbors.
            - value: M + E / 0.4
              why: That treats the damage as a benefit. It belongs on top of the sellers' cost.
            - value: '0'
              why: That ends the dust, but the first bags are worth more than their cost and damage together.
        verify: near(answer, argmax(f(q) = H * q - 0.1 * q^2 - L * q - 0.1 * q^2 - E * q, 0, 70), 1e-4)
        steps:
          - title: Build the full cost of a bag
            text: |
              Marginal social cost is the supply line raised by \$@{E}, so it starts at \$@{L + E}.
          - title: Find where it meets demand
            text: |
              At @{Q} bags, buyers value one more at \$@{H - 0.2 * Q}. That just covers \$@{L + 0.2 * Q} of production and \$@{E} of damage.
          - title: Compare with the market
            text: |
              Left alone, it makes @{M} bags. The last @{M - Q} cost society more than they are worth.
        takeaway: The efficient output balances value against all costs, and seldom removes all of the harm.
      - id: subsidy-for-shots
        title: The budget for flu shots
        skill: 2
        kind: chain
        variants:
          - {a: 50, c: 30, E: 10}
          - {a: 60, c: 35, E: 15}
          - {a: 45, c: 25, E: 8}
        let:
          M: 10 * (a - c)
          Q: 10 * (a - c + E)
        prompt: |
          A town's demand for flu shots is $P = @{a} - 0.1Q$, in dollars. Competing clinics supply any number at \$@{c} each. Every shot also gives other people \$@{E} of benefit. The town pays the subsidy per shot that brings about the efficient quantity. What does it spend in all?
        number:
          answer: E * Q
          unit: $
          slips:
            - value: E * M
              why: That uses the number of shots before the subsidy lowers their price.
            - value: E * (Q - M)
              why: That pays only for the extra shots, but every shot gets the subsidy.
        verify: 'n = argmax(f(q) = (a + E - c) * q - 0.05 * q^2, 0, 1000); near(answer, n * (c - (a - 0.1 * n)), 1e-4)'
        steps:
          - title: Find the efficient number of shots
            text: |
              Add the benefit to others to the buyers' own, and set that equal to the cost.
              $$@{a + E} - 0.1Q = @{c}$$
              So $Q = @{a + E - c}/0.1 = @{Q}$.
          - title: Find the subsidy that gets people there
            text: |
              They buy that many at \$@{c - E}, which is \$@{E} below the clinics' price.
          - title: Pay it on every shot
            text: |
              That includes the @{M} that people would have bought anyway.
              $$\$@{E} \times @{Q} = \$@{E * Q}$$
        takeaway: A corrective subsidy equals the marginal external benefit, and is paid on the whole new quantity.
      - id: loss-from-pollution
        title: The net loss from a dye works
        skill: 1
        kind: chain
        variants:
          - {a: 100, c: 10, E: 18}
          - {a: 80, c: 20, E: 12}
          - {a: 140, c: 20, E: 30}
        let:
          M: (a - c) / 3
          Q: (a - c - E) / 3
        prompt: |
          In a competitive market for dye, demand is $P = @{a} - 2Q$ and supply is $P = @{c} + Q$, in dollars a barrel. Each barrel does \$@{E} of harm to a river. With no policy, what is the deadweight loss?
        choice:
          show: '\$@{it}'
          right: {value: E * (M - Q) / 2}
          wrong:
            - value: E * M
              why: That is all of the harm, but most barrels bring gains that outweigh theirs.
            - value: E * (M - Q)
              why: That is the harm from the excess barrels, without the gains that they bring to buyers and sellers.
            - value: E * Q
              why: That is the harm that remains at the efficient output.
        verify: 'W(q) = (a - c - E) * q - 1.5 * q^2; near(answer, W(argmax(W, 0, a)) - W(root(f(q) = a - 2 * q - c - q, 0, a)), 1e-4)'
        steps:
          - title: Find what the market makes
            text: |
              Setting $@{a} - 2Q = @{c} + Q$ gives @{M} barrels.
          - title: Find what it should make
            text: |
              With the harm added to cost, $@{a} - 2Q = @{c + E} + Q$ gives @{Q} barrels.
          - title: Total the net loss on the excess
            text: |
              It grows from nothing at the efficient output to the full \$@{E} on the market's last barrel.
              $$\tfrac12 \times \$@{E} \times @{M - Q} = \$@{E * (M - Q) / 2}$$
        takeaway: An externality's deadweight loss is the net loss on the excess units, not the total harm.
      - id: tax-with-rising-harm
        title: A tax when harm grows with output
        skill: 2
        kind: chain
        variants:
          - {H: 18, L: 2, b: 0.1, s: 0.1, m: 0.3}
          - {H: 20, L: 2, b: 0.2, s: 0.2, m: 0.4}
          - {H: 14, L: 4, b: 0.2, s: 0.1, m: 0.3}
        let:
          Q: round((H - L) / (b + m))
          M: (H - L) / (b + s)
          A: L + m * Q
          B: L + s * Q
        prompt: |
          The graph shows demand (D), private supply (S) and marginal social cost (MSC) for a pesticide. What tax per gallon leads this competitive market to the efficient quantity? The points needed lie on the grid.
        figures:
          - alt: MSC and supply both start at @{L} dollars, and MSC is steeper. Demand meets MSC at @{Q} gallons and @{A} dollars, where supply is at @{B} dollars. It meets supply at about @{round(M)} gallons.
            plot: |
              x 0..90 "Gallons" step=10
              y 0..22 "Price ($)" step=2
              axes height=220
              fn @{H} - @{b}*x "D" at=8
              fn @{L} + @{s}*x "S" at=@{round(0.6 * M)}
              fn @{L} + @{m}*x "MSC" dashed at=@{round((20 - L) / m)}
        number:
          answer: A - B
          unit: $
          slips:
            - value: (m - s) * M
              why: That is the external cost at the market's output, which would cut sales too far.
            - value: A - (L + s * M)
              why: That is only the rise in the buyers' price. The tax must also cover the fall in the sellers' price.
        verify: 'q = (H - L - answer) / (b + s); near(H - b * q, L + m * q)'
        steps:
          - title: Find the quantity to aim for
            text: |
              Demand meets marginal social cost at @{Q} gallons.
          - title: Find the price that each side needs there
            text: |
              Buyers choose that quantity when they pay \$@{A}. Sellers choose it when they keep \$@{B}.
          - title: Make the tax fill the gap
            text: |
              This is the external cost of the last efficient gallon.
              $$\$@{A} - \$@{B} = \$@{A - B}$$
        takeaway: Measure a corrective tax at the efficient quantity, not at the market's.
      - id: congestion-toll
        title: A toll for a crowded bridge
        skill: 2
        kind: chain
        variants:
          - {a: 20, c: 2, b: 1}
          - {a: 28, c: 4, b: 4}
          - {a: 23, c: 3, b: 2}
        let:
          Q: (a - c) / (b + 2)
          M: (a - c) / (b + 1)
        prompt: |
          With $Q$ thousand cars on a bridge, the marginal trip is worth $@{a} - @{coef(b, "Q")}$ dollars. Each driver bears $@{c} + Q$ dollars of fuel and time, and also delays the others by a total of $Q$ dollars. What toll gives the efficient amount of traffic?
        number:
          answer: Q
          unit: $
          slips:
            - value: M
              why: That is the delay that a driver causes with no toll. It shrinks as the toll thins the traffic.
            - value: c + 2 * Q
              why: That is the whole social cost of a trip, but drivers already bear their own part.
        verify: 'n = (a - c - answer) / (b + 1); near(n, argmax(f(q) = a * q - b * q^2 / 2 - q * (c + q), 0, a), 1e-4)'
        steps:
          - title: Build the social cost of one more trip
            text: |
              Add the delay to others to the driver's own cost, which makes $@{c} + 2Q$ dollars.
          - title: Find the efficient traffic
            text: |
              Set $@{a} - @{coef(b, "Q")} = @{c} + 2Q$. In thousands of cars,
              $$Q = \frac{@{a - c}}{@{b + 2}} = @{Q}$$
          - title: Charge for the part that drivers ignore
            text: |
              At that traffic, a trip delays others by \$@{Q}. With this toll, it costs the driver $@{c + Q} + @{Q} = @{c + 2 * Q}$ dollars, just what the last trip is worth.
        takeaway: A corrective charge covers only the cost to others, measured after behavior has adjusted.
  - id: public-goods
    title: Public Goods and Shared Resources
    cards:
      - title: Two questions about any good
        text: |
          A good is **rival** if one person's use leaves less for others. It is **excludable** if those who do not pay can be kept from it.

          | Kind | Rival | Excludable |
          |---|---|---|
          | Private good | Yes | Yes |
          | Club good | No | Yes |
          | Common resource | Yes | No |
          | Public good | No | No |

          Common resources tend to be overused. Public goods tend to be underprovided, since a **free rider** can enjoy them without paying.
      - title: Add the benefits upward
        text: |
          Everyone enjoys the same units of a public good. So its **marginal social benefit** is the sum of what each person would pay for one more, at the **same quantity**. Someone who wants no more adds zero.

          Provide more while that sum exceeds the marginal cost. If three neighbors value another streetlight at \$50, \$30 and \$20, it is worth \$100. At a cost of \$80 it should be installed, though none of them would buy it alone.
    problems:
      - id: four-kinds-of-good
        title: Four goods by the sea
        skill: 4
        prompt: |
          Match each good in a seaside town to its kind.
        match:
          - left: A fish dinner at the town-owned café
            right: Private good
            why: Only one person can eat it, and only by paying, whoever owns the café.
          - left: Scarce clams on a beach open to all
            right: Common resource
            why: Nobody can be kept out, and each clam taken is gone for others.
          - left: A surf forecast for subscribers only
            right: Club good
            why: Another reader uses none of it up, but a password keeps others out.
          - left: A storm siren heard all over town
            right: Public good
            why: Everyone hears it, paying or not, without making it any fainter.
        steps:
          - title: Ask whether one person's use leaves less
            text: |
              The dinner and the clams are used up, so they are rival. The forecast and the siren are not.
          - title: Ask whether nonpayers can be kept out
            text: |
              The café and the forecaster can refuse them. The open beach and the siren cannot.
          - title: Combine the two answers
            text: |
              The dinner has both features and the siren has neither. The clams are only rival, and the forecast is only excludable.
        takeaway: A good's kind depends on rivalry and exclusion, not on who provides it.
      - id: road-changes-kind
        title: One road under new conditions
        skill: 4
        variants:
          - {was: 'An empty road is open to all, with no way to charge', now: 'A new suburb then fills it with traffic jams', r: 1, ex: 0, key: common}
          - {was: 'A jammed road is open to all', now: 'Toll gates are then installed, and it stays jammed', r: 1, ex: 1, key: private}
          - {was: 'A jammed road has toll gates', now: 'It is then widened so much that no driver slows another', r: 0, ex: 1, key: club}
        prompt: |
          @{was}. @{now}. Which kind of good does it now most resemble?
        choice:
          pick: key
          options:
            - id: common
              text: A common resource
              why: That needs a road from which nobody can be excluded, but this one has toll gates.
            - id: private
              text: A private good
              why: That needs both crowding and a way to exclude, and this road has only one of them.
            - id: club
              text: A club good
              why: That needs an uncrowded road, but here each driver takes space from the others.
            - id: public
              text: A public good
              why: That needs a road that is both uncrowded and open to all.
        steps:
          - title: Test for rivalry as things now stand
            text: |
              @{r == 1 ? "In a jam, each car takes space that others want, so use is rival" : "Another car takes nothing from anyone, so use is not rival"}.
          - title: Test for exclusion
            text: |
              @{ex == 1 ? "The gates keep out anyone who does not pay" : "There is no way to keep out those who do not pay"}. Together, these make it a @{key} @{key == "common" ? "resource" : "good"}.
        takeaway: Crowding makes a good rival, and a way of charging makes it excludable.
      - id: mosquito-spraying
        title: Rounds of mosquito control
        skill: 5
        variants:
          - {n: 10, m: 5, c: 250, k: 3}
          - {n: 20, m: 4, c: 400, k: 2}
          - {n: 30, m: 10, c: 200, k: 4}
        let:
          S: n * [30, 20, 10, 5, 0] + m * [80, 60, 40, 10, 5]
        prompt: |
          Mosquito control protects all @{n} homes and @{m} farms in a valley at once. Each round costs \$@{c}. The table shows what **each** home and farm would pay for each successive round. How many rounds are efficient?

          | Round | A home | A farm |
          |---|---|---|
          | 1st | \$30 | \$80 |
          | 2nd | \$20 | \$60 |
          | 3rd | \$10 | \$40 |
          | 4th | \$5 | \$10 |
          | 5th | \$0 | \$5 |
        number:
          answer: k
          unit: rounds
          slips:
            - value: '0'
              why: No one would pay for a round alone, but all of them benefit from the same round.
            - value: '5'
              why: The fifth round has some value, but less than it costs.
        verify: 'G = n * [0, 30, 50, 60, 65, 65] + m * [0, 80, 140, 180, 190, 195] - c * [0, 1, 2, 3, 4, 5]; G[answer + 1] == max(G)'
        steps:
          - title: Total everyone's value for one round
            text: |
              They all share it, so in dollars the first is worth
              $$@{n} \times 30 + @{m} \times 80 = @{S[1]}$$
          - title: Repeat for the later rounds
            text: |
              They are worth \$@{S[2]}, \$@{S[3]}, \$@{S[4]} and \$@{S[5]}.
          - title: Stop when a round is not worth its cost
            text: |
              Round @{k} is worth more than \$@{c}, and round @{k + 1} is worth less.
        takeaway: Compare a public good's marginal cost with the sum of everyone's marginal benefits.
      - id: vote-on-a-levee
        title: A vote on a flood wall
        skill: 5
        kind: chain
        variants:
          - {V: [900, 200, 100], C: 900, key: goodfail}
          - {V: [500, 450, 50], C: 1200, key: badpass}
          - {V: [700, 600, 100], C: 1200, key: goodpass}
        let:
          n: count(filter(V, f(v) = v > C / 3))
        prompt: |
          A flood wall would protect three neighbors, who value it at \$@{V[1]}, \$@{V[2]} and \$@{V[3]}. It costs \$@{C}, to be split equally if a majority votes for it. Each votes for it only if they gain. Is the wall efficient, and does the vote pass?
        choice:
          pick: key
          options:
            - id: goodfail
              text: Efficient, but it fails
              why: That needs the values to total more than the cost, with at most one above the share of \$@{C / 3}.
            - id: badpass
              text: Inefficient, but it passes
              why: That needs the values to total less than the cost, and they total \$@{sum(V)}.
            - id: goodpass
              text: Efficient, and it passes
              why: That needs the values to total more than the cost, with at least two above the share of \$@{C / 3}.
            - id: badfail
              text: Inefficient, and it fails
              why: That needs the values to total less than the cost, with at most one above the share of \$@{C / 3}.
        verify: 'answer == (mean(V) > C / 3 ? (median(V) > C / 3 ? "goodpass" : "goodfail") : (median(V) > C / 3 ? "badpass" : "badfail"))'
        steps:
          - title: Compare the total benefit with the cost
            text: |
              All three share the wall, so their values add. In dollars,
              $$@{V[1]} + @{V[2]} + @{V[3]} = @{sum(V)}$$
              That is @{sum(V) > C ? "more" : "less"} than it costs.
          - title: Compare each value with one share of the cost
            text: |
              Each would pay \$@{C / 3}. That leaves @{n == 1 ? "only one neighbor" : "two neighbors"} better off, so the vote @{n > 1 ? "passes" : "fails"}.
          - title: See why the two tests can differ
            text: |
              A vote counts how many people gain. Efficiency counts how much they gain or lose.
        takeaway: A majority vote ignores the strength of preferences, so it need not choose efficiently.
      - id: two-shops-patrol
        title: A night patrol for two shops
        skill: 5
        kind: chain
        variants:
          - {A: 80, B: 40, c: 30}
          - {A: 100, B: 40, c: 20}
          - {A: 90, B: 30, c: 30}
        let:
          Q: (A - c) / 10
          Z: (A + B - c) / 20
        prompt: |
          A night patrol protects two shops at once. The graph shows each shop's marginal benefit, which stays at zero once its line ends. The ends lie on the grid. The patrol costs \$@{c} an hour. How many hours a night are efficient?
        figures:
          - alt: The jeweler's marginal benefit falls from @{A} dollars to zero at @{A / 10} hours. The grocer's falls from @{B} dollars to zero at @{B / 10} hours.
            plot: |
              x 0..10 "Hours" step=1
              y 0..100 "Marginal benefit ($)" step=10
              axes legend height=200
              line 0,@{A} @{A / 10},0 "Jeweler"
              line 0,@{B} @{B / 10},0 "Grocer" dashed
        number:
          answer: Q
          unit: hours
          slips:
            - value: Z
              why: That carries the grocer's line below zero, as if extra hours harmed the grocer.
            - value: (A + B - c) / 10
              why: That adds the two starting heights, but keeps the grocer's benefit at its highest for every hour.
        verify: near(max(0, A - 10 * answer) + max(0, B - 10 * answer), c)
        steps:
          - title: Stack the two benefits
            text: |
              Both shops share each hour. Up to @{B / 10} hours, their marginal benefits add to $@{A + B} - 20Q$ dollars.
          - title: Check the point where the grocer drops out
            text: |
              There the sum is \$@{A - B}, still above the \$@{c} cost. So the patrol should run longer, for the jeweler alone.
          - title: Follow the remaining line down to the cost
            text: |
              From $@{A} - 10Q = @{c}$,
              $$Q = \frac{@{A} - @{c}}{10} = @{Q}$$
        takeaway: Add marginal benefits vertically, counting only those who still value another unit.
  - id: bargains-and-information
    title: Bargains and Hidden Information
    cards:
      - title: Trading the right to do harm
        text: |
          The **Coase theorem** says that with clear rights and costless bargaining, people reach an efficient outcome by themselves. The rights decide who pays. If noise gains me \$50 and costs you \$80, you can buy my silence for anything in between.

          **Tradable permits** work in the same way. A firm cuts each ton of pollution that costs less to cut than a permit is worth. Cheap cutters sell permits to costly ones, so the cap is met at the lowest total cost.
      - title: Hidden types and hidden actions
        text: |
          **Adverse selection** arises before a deal, when one side knows its own risk or quality. A price based on the average drives away the best, which worsens the average. Remedies include **signaling** by the informed side, and **screening** by the other.

          **Moral hazard** arises after a deal, when protection changes behavior that cannot be watched. A remedy is to leave people some of the risk.

          If careless people buy phone insurance, that is adverse selection. If insurance makes people careless, that is moral hazard.
    problems:
      - id: insurer-experiment
        title: Why insured bikes go missing
        skill: 6
        kind: chain
        variants:
          - {a: 9, b: 9, c: 4, key: select}
          - {a: 9, b: 4, c: 4, key: hazard}
          - {a: 11, b: 7, c: 4, key: both}
        prompt: |
          A college offers bike theft insurance. Too many students apply, so a lottery decides which applicants get it. The groups are large, and all thefts are recorded. What do these rates show?

          | Students | Bikes stolen |
          |---|---|
          | Applied, insured | @{a}% |
          | Applied, not insured | @{b}% |
          | Did not apply | @{c}% |
        choice:
          pick: key
          options:
            - id: select
              text: Adverse selection alone
              why: Applicants lose more bikes when the lottery insures them, so coverage changes behavior.
            - id: hazard
              text: Moral hazard alone
              why: Applicants lose more bikes than other students even with no insurance, so they are riskier to begin with.
            - id: both
              text: Adverse selection and moral hazard
              why: That needs all three rates to differ, but one of the two comparisons shows no gap.
            - id: neither
              text: Only bad luck, with no hidden information
              why: Luck would give large groups about the same rate.
        verify: 'answer == (a - c == b - c ? "select" : (a - c == a - b ? "hazard" : "both"))'
        steps:
          - title: Compare different people with the same coverage
            text: |
              Among the uninsured, applicants lose @{b}% and other students @{c}%. So @{b > c ? "riskier students seek insurance, which is adverse selection" : "there is no sign that riskier students seek insurance"}.
          - title: Compare similar people with different coverage
            text: |
              The lottery makes the two groups of applicants alike. They lose @{a}% with insurance and @{b}% without, so @{a > b ? "coverage makes them less careful, which is moral hazard" : "there is no sign that coverage changes their care"}.
        takeaway: Adverse selection is about who takes a deal, and moral hazard is about what the deal makes them do.
      - id: bakery-and-studio
        title: A noisy mixer next door
        skill: 3
        kind: chain
        variants:
          - {D: 900, A: 300, B: 500, law: the bakery may make noise, r: 0, key: paid}
          - {D: 800, A: 600, B: 250, law: the studio has a right to quiet, r: 1, key: wallpaid}
          - {D: 700, A: 200, B: 450, law: the studio has a right to quiet, r: 1, key: own}
          - {D: 900, A: 650, B: 400, law: the bakery may make noise, r: 0, key: wall}
        prompt: |
          A bakery's mixer, which it cannot do without, costs a recording studio \$@{D} in lost work. Either a \$@{A} muffler at the bakery or a \$@{B} wall at the studio would end the harm. By law, @{law}. If they can bargain at no cost, what happens?
        choice:
          pick: key
          options:
            - id: paid
              text: A muffler, paid for by the studio
              why: That needs the muffler to be the cheaper fix, and the bakery to hold the right.
            - id: own
              text: A muffler, paid for by the bakery
              why: That needs the muffler to be the cheaper fix, and the studio to hold the right.
            - id: wall
              text: A wall, paid for by the studio
              why: That needs the wall to be the cheaper fix, and the bakery to hold the right.
            - id: wallpaid
              text: A wall, paid for by the bakery
              why: That needs the wall to be the cheaper fix, and the studio to hold the right.
            - id: none
              text: No fix, and the studio keeps losing work
              why: Either fix costs less than the harm, so leaving it would waste a gain that they could share.
        verify: 'answer == (D - A > D - B ? (r == 1 ? "own" : "paid") : (r == 1 ? "wallpaid" : "wall"))'
        steps:
          - title: Find the outcome with the lowest combined cost
            text: |
              The choices cost \$@{D}, \$@{A} and \$@{B}. The @{A < B ? "muffler" : "wall"} is cheapest, whatever the law says.
          - title: Find whose problem the law makes it
            text: |
              Since @{law}, the @{r == 1 ? "studio" : "bakery"} need not pay anything.
          - title: Let the other side choose its cheapest way out
            text: |
              The @{r == 1 ? "bakery" : "studio"} pays for the @{A < B ? "muffler" : "wall"}. Any other outcome would leave room for a deal that helps both.
        takeaway: With costless bargaining, costs decide what is done, and legal rights decide who pays.
      - id: deductible-for-care
        title: Making a precaution worthwhile
        skill: 6
        kind: chain
        variants:
          - {c: 30, p: 10, q: 4, L: 2000}
          - {c: 40, p: 8, q: 3, L: 3000}
          - {c: 24, p: 12, q: 4, L: 1500}
        let:
          d: (p - q) / 100
        prompt: |
          Locking up a \$@{L} scooter costs its owner \$@{c} a year in effort, and cuts the yearly chance of theft from @{p}% to @{q}%. Her insurer cannot see whether she does it. She minimizes her expected cost. Above what deductible, the part of a loss that she pays herself, will she lock it?
        number:
          answer: round(c / d, 6)
          unit: $
          slips:
            - value: 100 * c / p
              why: That assumes that locking removes all of the risk, but a @{q}% chance remains.
            - value: d * L
              why: That is the expected loss that locking prevents, most of which the insurer would bear.
        verify: near(c + q / 100 * answer, p / 100 * answer)
        steps:
          - title: See what full coverage does to her choice
            text: |
              With no deductible, she would bear the effort and the insurer would get the benefit. She would not lock it, which is moral hazard.
          - title: Find what locking saves her with a deductible
            text: |
              It cuts her chance of paying the deductible $D$ by @{p - q} percentage points, which is worth $@{d}D$.
          - title: Make that saving cover her effort
            text: |
              The two are equal when $@{d}D = @{c}$. In dollars,
              $$D = \frac{@{c}}{@{d}} = @{round(c / d, 6)}$$
        takeaway: A deductible curbs moral hazard by giving people back a stake in their own care.
      - id: saving-from-permits
        title: Two plants trade permits
        skill: 3
        kind: chain
        variants:
          - {A: [10, 20, 30, 60], B: [40, 70, 90, 110]}
          - {A: [20, 30, 50, 80], B: [60, 100, 110, 120]}
          - {A: [10, 30, 60, 90], B: [50, 80, 100, 120]}
        prompt: |
          Two plants would each emit 4 tons, but each holds permits for only 2. The chart shows what it costs each to cut every successive ton. By how much does trading permits lower their **combined** cost of cutting?
        figures:
          - alt: Successive tons cost plant J @{A[1]}, @{A[2]}, @{A[3]} and @{A[4]} dollars to cut. They cost plant K @{B[1]}, @{B[2]}, @{B[3]} and @{B[4]} dollars.
            plot: |
              categories "1st" "2nd" "3rd" "4th" title="Ton cut"
              y 0..140 "Cost ($)" step=20
              bars @{A[1]} @{A[2]} @{A[3]} @{A[4]} "Plant J" values
              bars @{B[1]} @{B[2]} @{B[3]} @{B[4]} "Plant K" values
        number:
          answer: B[2] - A[3]
          unit: $
          slips:
            - value: B[1] + B[2] - A[3] - A[4]
              why: That has J do all of the cutting, but its fourth ton costs more than K's first.
            - value: B[2] - A[2]
              why: That prices J's extra cut as its second ton, which it was cutting already.
        verify: 'a = cumsum(concat([0], A)); b = cumsum(concat([0], B)); answer == a[3] + b[3] - min(map(1:5, f(k) = a[k] + b[6 - k]))'
        steps:
          - title: Look for a first trade that helps both
            text: |
              Without trade, each cuts 2 tons. K's second ton costs \$@{B[2]}, while J could cut a third for \$@{A[3]}. So J sells K a permit.
          - title: Test a second trade
            text: |
              K would save only \$@{B[1]}, and J's fourth ton would cost \$@{A[4]}. Trading stops at one permit.
          - title: Find the saving
            text: |
              The permit's price only moves money between them, and total emissions are unchanged.
              $$\$@{B[2]} - \$@{A[3]} = \$@{B[2] - A[3]}$$
        takeaway: Permit trading moves each cut to whoever can make it most cheaply.
      - id: used-laptops
        title: When good laptops leave the market
        skill: 6
        kind: chain
        variants:
          - {G: 600, B: 200, S: 500, T: 150}
          - {G: 800, B: 300, S: 600, T: 200}
          - {G: 500, B: 100, S: 420, T: 60}
        prompt: |
          Buyers value a good used laptop at \$@{G} and a faulty one at \$@{B}. They cannot tell them apart, so they pay the average value of those on sale. Owners know which they have, and will sell a good one for \$@{S} or more, and a faulty one for \$@{T} or more. What is the least percentage of those on sale that must be good, for good ones to stay on the market?
        number:
          answer: 100 * (S - B) / (G - B)
          unit: '%'
          slips:
            - value: 100 * S / G
              why: That treats a faulty laptop as worthless, but it too adds to the average.
            - value: 100 * (G - S) / (G - B)
              why: That is the largest share that can be faulty.
        verify: near(answer / 100 * G + (1 - answer / 100) * B, S)
        steps:
          - title: Write the price in terms of the mix
            text: |
              If a share $g$ is good, the average value is \$@{B} plus that share of the \$@{G - B} difference.
              $$P = @{B} + @{G - B}g$$
          - title: Make it high enough for owners of good laptops
            text: |
              They need \$@{S}, so the least share is
              $$g = \frac{@{S} - @{B}}{@{G - B}} = @{100 * (S - B) / (G - B)}\%$$
          - title: See what happens below that share
            text: |
              Good laptops are withdrawn, and the price sinks to \$@{B}. This adverse selection blocks trades that would each gain \$@{G - S}.
        takeaway: When quality is hidden, too many bad products can drive the good ones out of a market.
