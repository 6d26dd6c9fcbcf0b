skills:
  - Relate the rates of change of reactants and products
  - Find a rate law and its constant from initial rates
  - Find an order and a half-life from concentration over time
  - Explain rates with collisions and energy distributions
  - Get a rate law from a mechanism
  - Read barriers, intermediates and catalysis from an energy profile
lessons:
  - id: rates-and-rate-laws
    title: Rates and Rate Laws
    cards:
      - title: Coefficients link the rates
        text: |
          A rate is a change in concentration per unit of time. The species in a reaction change in the ratio of their coefficients.
          $$\ce{A -> 2B}$$
          In the first 20 s on this graph, A falls by 0.2 M while B rises by 0.4 M. The average rates are 0.01 M/s and 0.02 M/s.

          For gases at a fixed volume and temperature, partial pressures change in the same ratio.
        figures:
          - alt: In 20 seconds, A falls from 0.4 M to 0.2 M while B rises from 0 to 0.4 M. Both curves then flatten.
            plot: |
              x 0..50 "Time (s)" step=10
              y 0..0.8 "Concentration (M)" step=0.2
              axes height=130
              fn 0.4*2^(-x/20) "A" at=42
              fn 0.8*(1 - 2^(-x/20)) "B" at=36
      - title: Orders come from experiments
        text: |
          A rate law has the form
          $$\text{rate} = k[\text{A}]^m[\text{B}]^n$$
          The **orders** $m$ and $n$ need not match the coefficients. To find one, compare trials in which only that concentration changes. If tripling [A] makes the rate 9 times as great, then $3^m = 9$ and $m = 2$. No change in rate means an order of 0.

          When two concentrations change together, their effects multiply.
      - title: The rate constant and its units
        text: |
          Once the orders are known, any one trial gives $k$. Suppose that the rate is $k[\text{A}]^2$, and it is 0.020 M/s when [A] is 0.10 M.
          $$k = \frac{0.020}{(0.10)^2} = 2.0$$
          The units are M/s divided by M², or M⁻¹ s⁻¹. They depend on the **overall order**, $m + n$. The value of $k$ changes with temperature, but not with concentration.
    problems:
      - id: rate-of-partner
        title: One species' rate from another's
        skill: 1
        variants:
          - {c0: 0.500, c1: 0.380, t: 20.0}
          - {c0: 0.840, c1: 0.520, t: 40.0}
          - {c0: 0.250, c1: 0.190, t: 25.0}
        let:
          r: (c0 - c1) / t
        prompt: |
          $$\ce{4NH3 + 5O2 -> 4NO + 6H2O}$$
          In a rigid vessel, [NH₃] falls from @{c0} M to @{c1} M in @{t} s. At what average rate is O₂ consumed during this time? Give a positive value.
        number:
          answer: r * 5 / 4
          significant: 2
          unit: M/s
          tolerance: 2%
          slips:
            - value: r
              why: That is the rate for NH₃. Oxygen is used faster, five molecules to every four.
            - value: r * 4 / 5
              why: That turns the ratio over. The species with the larger coefficient changes faster.
        verify: near(ode(f(s, c) = -4 * answer / 5, 0, c0, t), c1)
        steps:
          - title: Find how much ammonia reacted
            text: |
              Its concentration dropped by $@{c0} - @{c1} = @{fix(c0 - c1, 3)}$ M.
          - title: Find how much oxygen went with it
            text: |
              Five O₂ molecules react for every four NH₃, in the same volume.
              $$\tfrac54(@{fix(c0 - c1, 3)}) = @{fix(1.25 * (c0 - c1), 3)}\ \text{M}$$
          - title: Spread that change over the time
            text: |
              Both gases were consumed during the same @{t} s.
              $$\frac{@{fix(1.25 * (c0 - c1), 3)}\ \text{M}}{@{t}\ \text{s}} = @{sig(1.25 * r, 2)}\ \text{M/s}$$
        takeaway: Rates of change stand in the same ratio as the coefficients.
      - id: predict-rate-factor
        title: What four rate laws predict
        skill: 2
        variants:
          - {a: 2, b: 3}
          - {a: 3, b: 4}
        prompt: |
          At constant temperature, [X] is multiplied by @{a} and [Y] is multiplied by @{b}. Match each rate law to the factor by which the rate increases.
        match:
          - left: $k[\text{X}][\text{Y}]$
            right: '@{a * b} times'
            why: Each first-order reactant passes on its own factor.
          - left: $k[\text{X}]^2$
            right: '@{a^2} times'
            why: The reaction is zero order in Y, so only the squared factor of X counts.
          - left: $k[\text{X}]^2[\text{Y}]$
            right: '@{a^2 * b} times'
            why: The factor of @{a} acts twice and the factor of @{b} acts once.
          - left: $k[\text{X}][\text{Y}]^2$
            right: '@{a * b^2} times'
            why: The factor of @{b} acts twice and the factor of @{a} acts once.
        steps:
          - title: Divide the new rate by the old
            text: |
              The temperature is fixed, so $k$ cancels. With orders $m$ and $n$, what remains is
              $$\frac{\text{new rate}}{\text{old rate}} = @{a}^m \times @{b}^n$$
          - title: Handle the laws that contain both reactants
            text: |
              Raise each factor to its order, and multiply rather than add.
              $$\begin{aligned} @{a} \times @{b} &= @{a * b} \\ @{a}^2 \times @{b} &= @{a^2 * b} \\ @{a} \times @{b}^2 &= @{a * b^2} \end{aligned}$$
          - title: Handle the law that leaves one out
            text: |
              A missing reactant has an order of zero, so $@{a}^2 \times @{b}^0 = @{a^2}$.
        takeaway: Raise each concentration factor to its order, then multiply the results.
      - id: equation-from-curves
        title: An equation from concentration curves
        skill: 1
        prompt: |
          The graph shows the concentrations of three gases as they react in a rigid vessel. Which equation is consistent with the data?
        figures:
          - alt: Over the first 20 seconds, X falls from 0.8 M to 0.5 M, Y falls from 0.4 M to 0.3 M, and Z rises from 0 to 0.2 M. All three then change more slowly.
            plot: |
              x 0..50 "Time (s)" step=10
              y 0..0.8 "Concentration (M)" step=0.1
              axes height=190
              fn 0.8 - 0.8*x/(x + 100/3) "X" at=12
              fn 0.4 - 0.8/3*x/(x + 100/3) "Y" at=8
              fn 1.6/3*x/(x + 100/3) "Z" at=12
        choice:
          right: 3 X + Y → 2 Z
          wrong:
            - text: 2 X + Y → 2 Z
              why: That takes the ratio of X to Y from their starting concentrations. Coefficients describe the changes.
            - text: X + 3 Y → 2 Z
              why: That gives the larger coefficient to the slower-falling reactant. A larger coefficient means faster use.
            - text: 5 X + 3 Y → 2 Z
              why: Those are the amounts present at 20 s, not the amounts that have reacted.
        steps:
          - title: Sort reactants from products
            text: |
              X and Y fall, so they are reactants. Z rises from zero, so it is the product.
          - title: Read each change over the same interval
            text: |
              From 0 to 20 s, X loses $0.8 - 0.5 = 0.3$ M and Y loses $0.4 - 0.3 = 0.1$ M. Z gains 0.2 M.
          - title: Reduce the changes to whole numbers
            text: |
              Dividing by the smallest gives 3 for X, 1 for Y and 2 for Z, and those are the coefficients.
        takeaway: Coefficients show in how much the concentrations change, not in how large they are.
      - id: rate-from-total-pressure
        title: Following a reaction with a pressure gauge
        skill: 1
        kind: chain
        variants:
          - {P0: 200, P1: 290, t: 5.0}
          - {P0: 300, P1: 408, t: 4.0}
          - {P0: 150, P1: 222, t: 8.0}
        let:
          d: P1 - P0
        prompt: |
          $$\ce{2N2O5(g) -> 4NO2(g) + O2(g)}$$
          Pure N₂O₅ decomposes by this reaction alone in a rigid flask at constant temperature. In @{t} min, the **total** pressure rises from @{P0} torr to @{P1} torr. At what average rate does the partial pressure of N₂O₅ fall?
        choice:
          show: '@{sig(it, 2)} torr/min'
          right: {value: 2 / 3 * d / t}
          wrong:
            - value: d / t
              why: That is the rate of change of the total pressure, which combines all three gases.
            - value: 2 / 5 * d / t
              why: That credits the rise to five moles of products and forgets that two moles of reactant vanish.
            - value: d / t / 3
              why: That is the rate at which O₂ forms. N₂O₅ is used twice as fast.
        verify: 'used = answer * t; near((P0 - used) + 2 * used + used / 2, P1)'
        steps:
          - title: Write every change in terms of one unknown
            text: |
              If O₂ gains a pressure $x$, then NO₂ gains $4x$ and N₂O₅ loses $2x$. The total changes by
              $$4x + x - 2x = 3x$$
          - title: Match that to the gauge
            text: |
              The total rose by $@{P1} - @{P0} = @{d}$ torr, so $x = @{d}/3 = @{d / 3}$ torr.
          - title: Find the reactant's loss in each minute
            text: |
              N₂O₅ lost $2x$ over the interval.
              $$\frac{2 \times @{d / 3}}{@{t}} = @{sig(2 * d / 3 / t, 2)}\ \text{torr/min}$$
        takeaway: A total pressure changes with the net gain in moles of gas, not with any single species.
      - id: law-from-initial-rates
        title: A rate law from three trials
        skill: 2
        kind: chain
        variants:
          - {r1: 1.5, r2: 6.0, r3: 27, m: 2, n: 1, key: b}
          - {r1: 2.0, r2: 4.0, r3: 24, m: 1, n: 2, key: c}
          - {r1: 4.0, r2: 16, r3: 36, m: 2, n: 0, key: d}
        prompt: |
          The table gives initial rates for a reaction between X and Y at one temperature. What is the rate law?

          | Trial | [X] (M) | [Y] (M) | Rate (mM/s) |
          |---|---|---|---|
          | 1 | 0.10 | 0.10 | @{r1} |
          | 2 | 0.20 | 0.10 | @{r2} |
          | 3 | 0.30 | 0.20 | @{r3} |
        choice:
          pick: key
          options:
            - id: a
              text: $\text{rate} = k[\text{X}][\text{Y}]$
              value: '[1, 1]'
              why: That assumes first order in both. Trial 3 would then be 6 times as fast as trial 1, not @{r3 / r1} times.
            - id: b
              text: $\text{rate} = k[\text{X}]^2[\text{Y}]$
              value: '[2, 1]'
              why: '@{n == 0 ? "That credits Y with the faster rate of trial 3, but the extra X accounts for all of it." : "That swaps the two orders. Doubling [X] alone only doubles the rate."}'
            - id: c
              text: $\text{rate} = k[\text{X}][\text{Y}]^2$
              value: '[1, 2]'
              why: That squares the wrong reactant. Doubling [X] alone quadruples the rate.
            - id: d
              text: $\text{rate} = k[\text{X}]^2$
              value: '[2, 0]'
              why: That ignores Y. Trial 3 would then be 9 times as fast as trial 1, not @{r3 / r1} times.
        verify: 'k(r, x, y) = r / (x^answer[1] * y^answer[2]); near(k(r1, 0.1, 0.1), k(r2, 0.2, 0.1)) and near(k(r1, 0.1, 0.1), k(r3, 0.3, 0.2))'
        steps:
          - title: Start with the trials that differ in only one reactant
            text: |
              From trial 1 to trial 2, only [X] doubles.
              $$2^m = \frac{@{r2}}{@{r1}} = @{r2 / r1}$$
              So the order in X is @{m}.
          - title: Predict the remaining trial from X alone
            text: |
              No pair of trials holds [X] fixed. From trial 1 to trial 3 it triples, which by itself would give a rate of
              $$@{r1} \times @{3^m} = @{r1 * 3^m}\ \text{mM/s}$$
          - title: Credit what is left to Y
            text: |
              Any further factor comes from doubling [Y].
              $$2^n = \frac{@{r3}}{@{r1 * 3^m}} = @{2^n}$$
              So the order in Y is @{n}.
        takeaway: When two concentrations change at once, divide out the effect that you already know.
      - id: constant-with-units
        title: A rate constant and its units
        skill: 2
        kind: chain
        variants:
          - {a: 0.020, b: 0.010, r: 0.048}
          - {a: 0.010, b: 0.030, r: 0.045}
          - {a: 0.020, b: 0.005, r: 0.036}
        let:
          k: r / (a^2 * b)
        prompt: |
          The table gives initial rates for the reaction of NO with Br₂ at one temperature. What is the rate constant?

          | [NO] (M) | [Br₂] (M) | Rate (M/s) |
          |---|---|---|
          | @{a} | @{b} | @{r} |
          | @{a} | @{fix(3 * b, 3)} | @{fix(3 * r, 3)} |
          | @{fix(2 * a, 3)} | @{fix(3 * b, 3)} | @{fix(12 * r, 3)} |
        choice:
          show: '@{sci(it[1], 2)} @{it[2] == 1 ? "M⁻¹" : it[2] == 2 ? "M⁻²" : "M⁻³"} s⁻¹'
          right: {value: '[k, 2]'}
          wrong:
            - value: '[r / (a * b), 1]'
              why: That takes both orders to be 1, but doubling [NO] quadruples the rate.
            - value: '[r / (a * b^2), 2]'
              why: That squares [Br₂] in place of [NO].
            - value: '[k, 3]'
              why: The number is right, but the M in the rate's own unit cancels one of the three in the denominator.
        verify: near(answer[1] * (2 * a)^2 * 3 * b, 12 * r) and 3 - answer[2] == 1
        steps:
          - title: Find the order in each reactant
            text: |
              Tripling [Br₂] alone triples the rate, so its order is 1. Doubling [NO] alone multiplies the rate by 4, so its order is 2.
              $$\text{rate} = k[\text{NO}]^2[\text{Br}_2]$$
          - title: Solve for the constant with one trial
            text: |
              Every row gives the same value, so take the top one.
              $$\begin{aligned} k &= \frac{@{r}}{(@{a})^2(@{b})} \\ &= @{sci(k, 2)} \end{aligned}$$
          - title: Do the same division with the units
            text: |
              The rate is in M/s, and the three concentration factors give M³. That leaves M⁻² s⁻¹.
        takeaway: The units of a rate constant are whatever turns the concentration terms into M/s.
  - id: time-and-collisions
    title: Time, Half-Life and Collisions
    cards:
      - title: The straight plot gives the order
        text: |
          Each order makes a different quantity change steadily with time.

          | Order | Straight plot | Slope |
          |---|---|---|
          | 0 | [A] | $-k$ |
          | 1 | ln [A] | $-k$ |
          | 2 | 1/[A] | $+k$ |

          If [A] reads 1.0, 0.50 and 0.33 M at 10 s intervals, then 1/[A] reads 1, 2 and 3. The reaction is second order, with $k = 0.10$ M⁻¹ s⁻¹.

          A reactant in huge excess hardly changes. Its concentration, raised to its order, becomes part of the slope.
      - title: A constant half-life means first order
        text: |
          A first-order reactant loses half of whatever remains in each **half-life**, no matter how much there is.
          $$t_{1/2} = \frac{0.693}{k}$$
          With $k = 0.0693\ \text{s}^{-1}$, the half-life is 10 s. A sample falls to one half after 10 s, one quarter after 20 s and one eighth after 30 s. For a second-order reactant, each halving takes longer than the last.
      - title: Most collisions fail
        text: |
          A collision leads to reaction only if it has at least the **activation energy**, $E_a$, and the right orientation.

          A higher concentration, or a more finely divided solid, makes collisions more frequent. A higher temperature does that slightly too, but mainly it spreads the energies upward, so that a larger **fraction** of collisions exceeds $E_a$. The barrier itself does not change with temperature.
    problems:
      - id: energetic-but-unreactive
        title: Collisions that have enough energy
        skill: 4
        prompt: |
          $$\ce{NO + O3 -> NO2 + O2}$$
          This reaction takes place in a single step. Among the collisions between NO and O₃ that have **more** than the activation energy, only about 1 in 100 forms products. What best explains this?
        choice:
          right: Few of them bring the N atom up to an end O atom of ozone
          wrong:
            - text: Few of them have enough energy to break every bond in ozone
              why: The molecules never split into atoms. One bond forms as another breaks, and the activation energy already covers that.
            - text: Few of them involve a third molecule at the same moment
              why: The step has just two reactant molecules, so no third one is needed.
            - text: Few of them happen at the most probable molecular speed
              why: There is no special speed to match. Any energy above the barrier is enough.
        steps:
          - title: Recall what a successful collision needs
            text: |
              It needs enough energy and a suitable orientation. These collisions all meet the energy condition.
          - title: See which bond has to form
            text: |
              In NO₂, nitrogen is bonded to both O atoms. So the N end of NO must meet an O atom that ozone can give up.
          - title: Consider all the other approaches
            text: |
              Molecules tumble at random. If the O end of NO arrives first, or it strikes the middle of the ozone, the two simply bounce apart.
        takeaway: Enough energy is necessary for a reaction, but the right atoms must also meet.
      - id: constant-from-decay-curve
        title: A rate constant from a decay curve
        skill: 3
        kind: chain
        variants:
          - {h: 20}
          - {h: 30}
          - {h: 40}
        prompt: |
          The graph shows the concentration of a compound as it decomposes. What is the rate constant for its disappearance?
        figures:
          - alt: The concentration falls along a curve from 0.8 M at the start to 0.4 M at @{h} s and 0.2 M at @{2 * h} s.
            plot: |
              x 0..80 "Time (s)" step=10
              y 0..0.8 "Concentration (M)" step=0.2
              fn 0.8*2^(-x/@{h})
        number:
          answer: log(2) / h
          significant: 2
          unit: s⁻¹
          slips:
            - value: 0.4 / h
              why: That is the average rate over the first half-life, in M/s. The rate keeps falling, while the rate constant does not.
            - value: 1 / h
              why: That is one over the half-life. It leaves out the factor ln 2, or 0.693.
        verify: near(ode(f(t, c) = -answer * c, 0, 0.8, 2 * h), 0.2, 0.0001)
        steps:
          - title: Time two successive halvings
            text: |
              The concentration falls from 0.8 M to 0.4 M in @{h} s. It reaches 0.2 M at @{2 * h} s, which is another @{h} s.
          - title: Identify the order
            text: |
              The half-life does not depend on the concentration. Only a first-order reaction behaves that way.
          - title: Convert the half-life to a rate constant
            text: |
              In one half-life, ln [A] falls by ln 2, or 0.693, and $k$ is its fall per second.
              $$k = \frac{0.693}{@{h}\ \text{s}} \approx @{sig(log(2) / h, 2)}\ \text{s}^{-1}$$
        takeaway: Check that the half-life is constant before using the first-order formula.
      - id: two-energy-distributions
        title: Collision energies at two temperatures
        skill: 4
        prompt: |
          The graph shows the distribution of collision energies in a reacting gas mixture at two temperatures. Which curve is for the higher temperature, and what is the main reason that the reaction is faster there?
        figures:
          - alt: Curve 1 has a tall peak at low energy and a thin tail. Curve 2 has a lower peak farther right and a thicker tail. A vertical line marked E_a crosses both tails.
            plot: |
              x 0..10 "Collision energy" bare
              y 0..0.42 "Fraction of collisions" bare
              axes height=140 nogrid
              fn x*exp(-x) "1" at=1.8
              fn x/3.24*exp(-x/1.8) "2" at=4.4
              vline 6 "E_a" gray
        choice:
          right: Curve 2, as more of the collisions clear the barrier
          wrong:
            - text: Curve 2, as the activation energy has become smaller
              why: The barrier belongs to the reaction pathway. The same line serves for both temperatures.
            - text: Curve 2, as the molecules collide much more often
              why: Collisions do become a little more frequent, but that is minor beside the severalfold growth of the tail.
            - text: Curve 1, as its higher peak shows a higher energy
              why: Height shows how common an energy is. That tall peak sits at a low energy.
        steps:
          - title: Find the curve with the higher average energy
            text: |
              Energy runs along the horizontal axis. Curve 2 is spread farther to the right, so it is the hotter gas. Its peak is lower because both curves enclose the same area.
          - title: Compare the areas beyond the barrier
            text: |
              Only collisions to the right of $E_a$ can react. Curve 2 has several times as much area there as curve 1.
          - title: Weigh that against collision frequency
            text: |
              Even doubling the kelvin temperature raises molecular speeds by only about 40%. The larger reactive fraction is by far the greater effect.
        takeaway: Heating speeds a reaction mainly by enlarging the high-energy tail of the distribution.
      - id: order-from-time-table
        title: Extending a table of concentrations
        skill: 3
        kind: chain
        variants:
          - {c0: 0.500, c1: 0.250, c2: 0.167, c3: 0.125, d: 10}
          - {c0: 0.600, c1: 0.300, c2: 0.200, c3: 0.150, d: 15}
          - {c0: 0.240, c1: 0.120, c2: 0.080, c3: 0.060, d: 20}
        prompt: |
          A compound X decomposes at constant temperature, by a reaction that is zero, first or second order. What will [X] be at @{7 * d} min?

          | Time (min) | [X] (M) |
          |---|---|
          | 0 | @{c0} |
          | @{d} | @{c1} |
          | @{2 * d} | @{c2} |
          | @{3 * d} | @{c3} |
        choice:
          show: '@{sig(it, 2)} M'
          right: {value: c0 / 8}
          wrong:
            - value: c0 / 2^7
              why: That halves [X] every @{d} min, as for first order. The second halving already takes twice that long.
            - value: c3 / 4
              why: That keeps the half-life at @{2 * d} min from here on, but it grows again as [X] falls.
            - value: c0 / 7
              why: That sets 1/[X] equal to $kt$ and leaves out its starting value.
        verify: 'k = root(g(k) = ode(f(t, c) = -k * c^2, 0, c0, 3 * d) - c3, 0.05, 0.5); near(ode(h(t, c) = -k * c^2, 0, c0, 7 * d), answer, 0.001)'
        steps:
          - title: Test the two simplest patterns
            text: |
              The drops in equal times shrink, so the order is not zero. The first halving takes @{d} min and the next takes @{2 * d} min, so it is not first order.
          - title: Test the reciprocals
            text: |
              The values of 1/[X] are about @{fix(1 / c0, 1)}, @{fix(1 / c1, 1)}, @{fix(1 / c2, 1)} and @{fix(1 / c3, 1)} M⁻¹. They rise steadily, which marks a second-order reaction.
          - title: Find the slope of that line
            text: |
              The slope is the rate constant, in M⁻¹ min⁻¹.
              $$k = \frac{@{fix(1 / c3, 2)} - @{fix(1 / c0, 2)}}{@{3 * d}} = @{sig(1 / c0 / d, 3)}$$
          - title: Extend the line and invert
            text: |
              Start from the value at time zero and add $kt$.
              $$\begin{aligned} \frac{1}{[\text{X}]} &= @{fix(1 / c0, 2)} + (@{sig(1 / c0 / d, 3)})(@{7 * d}) \\ &= @{sig(8 / c0, 3)} \end{aligned}$$
              So $[\text{X}] \approx @{sig(c0 / 8, 2)}$ M.
        takeaway: Establish the order from all the data before predicting a later concentration.
      - id: marble-and-acid
        title: Comparing two runs of a reaction
        skill: 4
        kind: chain
        prompt: |
          In trial 1, excess marble chips (CaCO₃) react with 50 mL of 0.10 M HCl at 20 °C, and the CO₂ produced is recorded. Trial 2 also uses excess marble. Which conditions could have given the curve for trial 2?
        figures:
          - alt: Trial 1 rises gradually and levels off at 2.5 mmol of CO₂. Trial 2 starts more steeply but levels off at 1.25 mmol.
            plot: |
              x 0..10 "Time (min)" step=2
              y 0..3 "CO_2 formed (mmol)" step=0.5
              fn 2.5*(1 - exp(-0.45*x)) "Trial 1" at=7
              fn 1.25*(1 - exp(-2.8*x)) "Trial 2" at=7 dashed
        choice:
          right: 25 mL of 0.10 M HCl at 35 °C, the same chips
          wrong:
            - text: 50 mL of 0.10 M HCl at 35 °C, the same chips
              why: Warming explains the steeper start, but the same moles of acid would give the same final amount of CO₂.
            - text: 25 mL of 0.20 M HCl at 20 °C, smaller chips
              why: That would start faster, but half the volume at twice the concentration is still 5.0 mmol of acid.
            - text: 50 mL of 0.050 M HCl at 20 °C, larger chips
              why: That halves the CO₂, but more dilute acid on less surface means fewer collisions and a slower start.
        steps:
          - title: Use the final heights to compare amounts
            text: |
              Marble is in excess, so the acid limits the CO₂. Trial 1 had $50 \times 0.10 = 5.0$ mmol of HCl. Trial 2 gives half as much gas, so it had 2.5 mmol.
          - title: Use the starting slopes to compare rates
            text: |
              Trial 2 begins more steeply, so it has more successful collisions each second.
          - title: Find conditions that do both
            text: |
              Both 25 mL of 0.10 M acid and 50 mL of 0.050 M acid hold 2.5 mmol. The warm 0.10 M acid is faster than trial 1, since more of its collisions exceed the activation energy. The dilute acid is slower.
        takeaway: The slope of a product curve shows the rate, and its final height shows the limiting amount.
      - id: flooded-dye-reaction
        title: A rate law from two fading experiments
        skill: 3
        kind: chain
        prompt: |
          A dye, D, fades as it reacts with OH⁻. Two trials at the same temperature start with about $5 \times 10^{-5}$ M dye, and with the concentrations of OH⁻ marked on the graph. What is the rate law?
        figures:
          - alt: Two straight lines show ln [D] against time, both starting at −10. After 200 s, the line for 0.10 M hydroxide has reached −11 and the line for 0.20 M has reached −12.
            plot: |
              x 0..200 "Time (s)" step=50
              y -12.5..-9.5 "ln [D]" step=0.5
              line 0,-10 200,-11 "0.10 M" at=150 above
              line 0,-10 200,-12 "0.20 M" at=120 below-left dashed
        choice:
          right: $\text{rate} = k[\text{D}][\text{OH}^-]$
          wrong:
            - text: $\text{rate} = k[\text{D}]$
              why: Each line alone looks like that, because [OH⁻] barely changes during a trial. But the slope depends on [OH⁻].
            - text: $\text{rate} = k[\text{OH}^-]$
              why: A straight line means zero order only when the concentration itself is plotted. This axis shows its logarithm.
            - text: $\text{rate} = k[\text{D}][\text{OH}^-]^2$
              why: The ratio of the slopes is 2, but that is not the order. Second order would make the slope four times as steep.
        steps:
          - title: See which concentration changes during a trial
            text: |
              There are at least 2,000 OH⁻ ions for every dye molecule, so [OH⁻] is effectively constant. The shape of each plot reflects the dye alone.
          - title: Read the order in the dye
            text: |
              A straight plot of ln [D] means first order in D. The size of its slope is $k[\text{OH}^-]^n$.
          - title: Measure both slopes
            text: |
              In 200 s, ln [D] falls by 1.0 at 0.10 M and by 2.0 at 0.20 M. The sizes of the slopes are $1.0/200 = 0.0050$ and $2.0/200 = 0.010$ per second.
          - title: Read the order in hydroxide
            text: |
              Doubling [OH⁻] doubles the slope, so $2^n = 2$ and $n = 1$.
        takeaway: A reactant in large excess hides in the slope, and changing its concentration reveals its order.
  - id: mechanisms-and-catalysts
    title: Mechanisms and Catalysts
    cards:
      - title: The slow step sets the rate
        text: |
          A **mechanism** is a series of elementary steps that add up to the overall equation. An **intermediate** is made in one step and used in a later one. A **catalyst** is used first and then made again.

          For an elementary step, the coefficients are the orders. If the first step is the slow one and it is A + A → B, the rate is $k[\text{A}]^2$. A reactant that enters after the slow step does not appear in the rate law.
      - title: When a fast equilibrium comes first
        text: |
          A rate law should not contain an intermediate. Suppose that a fast step, A + B ⇌ C, is followed by a slow one, C + D → E, with the rate $k_2[\text{C}][\text{D}]$.

          The fast step's forward and reverse rates are equal.
          $$k_1[\text{A}][\text{B}] = k_{-1}[\text{C}]$$
          Solve for [C] and substitute. With the constants merged,
          $$\text{rate} = k[\text{A}][\text{B}][\text{D}]$$
      - title: Reading an energy profile
        text: |
          Each peak is the **transition state** of one step, and each valley between peaks is an intermediate. A step's activation energy is the climb from its own starting level to its peak. The slow step generally has the largest climb.

          Here the forward barrier is $70 - 30 = 40$ kJ/mol, the reverse barrier is 60 kJ/mol, and $\Delta H = -20$ kJ/mol.

          A catalyst offers a path with lower barriers between the **same** two ends.
        figures:
          - alt: An energy profile starts at 30 kJ/mol, peaks at 70 kJ/mol and ends at 10 kJ/mol.
            plot: |
              x 0..10 "Reaction progress" bare
              y 0..80 "Energy (kJ/mol)" ticks=10,30,50,70
              axes height=120
              curve 0,30 1.5,30 5,70 8.5,10 10,10
              arrow 5,30 5,69 "E_a" orange
    problems:
      - id: roles-in-mechanism
        title: The roles of species in a mechanism
        skill: 5
        prompt: |
          Cerium(IV) oxidizes thallium(I) by these three steps, in order. Match each species to its role.
          $$\ce{Ce^4+ + Mn^2+ -> Ce^3+ + Mn^3+}$$
          $$\ce{Ce^4+ + Mn^3+ -> Ce^3+ + Mn^4+}$$
          $$\ce{Mn^4+ + Tl+ -> Mn^2+ + Tl^3+}$$
        match:
          - left: Mn²⁺
            right: Catalyst
            why: It is consumed in step 1 and returned in step 3.
          - left: Mn⁴⁺
            right: Intermediate
            why: It is made in step 2 and consumed in step 3.
          - left: Tl⁺
            right: Reactant
            why: It enters late, but no step makes it.
          - left: Ce³⁺
            right: Product
            why: It forms early, but no step uses it.
        steps:
          - title: Add the steps and cancel
            text: |
              All three manganese ions appear once on each side, which leaves
              $$\ce{2Ce^4+ + Tl+ -> 2Ce^3+ + Tl^3+}$$
          - title: Name the species that remain
            text: |
              Tl⁺ is on the left of the overall equation and Ce³⁺ is on the right, whichever steps they came from.
          - title: Sort the canceled species by how they first appear
            text: |
              Mn²⁺ must be supplied at the start and comes back at the end, so it is the catalyst. Mn⁴⁺ exists only between two steps, so it is an intermediate.
        takeaway: A catalyst is used and then remade, while an intermediate is made and then used.
      - id: catalyzed-reverse-barrier
        title: The reverse barrier with a catalyst
        skill: 6
        kind: chain
        variants:
          - {f: 120, b: 165, c: 70}
          - {f: 150, b: 110, c: 95}
          - {f: 85, b: 180, c: 50}
        prompt: |
          A reaction has an activation energy of @{f} kJ/mol in the forward direction and @{b} kJ/mol in reverse. With a catalyst, the highest point of the new pathway is @{c} kJ/mol above the reactants. How far is that point above the **products**?
        number:
          answer: c - (f - b)
          unit: kJ/mol
          slips:
            - value: b
              why: That leaves the reverse barrier unchanged, but both directions cross the same lowered peak.
            - value: c + (f - b)
              why: That puts the products on the wrong side of the reactants. The side with the larger barrier lies lower.
        verify: b - answer == f - c
        steps:
          - title: Locate the products from the uncatalyzed barriers
            text: |
              Put the reactants at zero, so that the peak is at @{f} kJ/mol. The products lie @{b} kJ/mol below the peak.
              $$@{f} - @{b} = @{f - b}\ \text{kJ/mol}$$
          - title: Decide what the catalyst leaves alone
            text: |
              The reactants and products are the same substances as before, so their levels stay put. Only the peak moves, to @{c} kJ/mol.
          - title: Climb from the products to the new peak
            text: |
              Subtract the level of the products from that of the peak.
              $$@{c} - @{par(f - b)} = @{c - f + b}\ \text{kJ/mol}$$
              Both barriers have dropped by @{f - c} kJ/mol.
        takeaway: A catalyst lowers the forward and reverse barriers by the same amount.
      - id: two-step-profile
        title: Reading a profile with two peaks
        skill: 6
        kind: chain
        variants:
          - {r: 40, p1: 80, v: 60, p2: 140, last: 20}
          - {r: 20, p1: 120, v: 60, p2: 100, last: 40}
          - {r: 60, p1: 100, v: 80, p2: 140, last: 40}
        let:
          s: '(p1 - r > p2 - v) ? 1 : 2'
          E: max(p1 - r, p2 - v)
        prompt: |
          The graph is the energy profile of a two-step reaction. Which step is most likely to limit the rate, and what is the activation energy of that elementary step?
        figures:
          - alt: In kJ/mol, the profile starts at @{r}, rises to a peak at @{p1}, dips to @{v}, rises to a peak at @{p2} and ends at @{last}.
            plot: |
              x 0..10 "Reaction progress" bare
              y 0..160 "Energy (kJ/mol)" step=20
              axes height=180
              curve 0,@{r} 1,@{r} 3,@{p1} 5,@{v} 7,@{p2} 9,@{last} 10,@{last}
        choice:
          show: 'Step @{it[1]}, @{it[2]} kJ/mol'
          right: {value: '[s, E]'}
          wrong:
            - value: '[s, max(p1, p2)]'
              why: That is the height of the peak above the axis. The step does not start from zero.
            - value: '[3 - s, min(p1 - r, p2 - v)]'
              why: That is the smaller barrier, which belongs to the faster step.
            - value: '[3 - s, min(p1, p2)]'
              why: That picks the lower peak and reads its height from the axis. The slow step is the one with the larger climb.
        verify: 'climbs = diff([r, p1, v, p2]); answer[2] == max(climbs) and climbs[2 * answer[1] - 1] == answer[2]'
        steps:
          - title: Find where each step starts
            text: |
              Step 1 starts from the reactants, at @{r} kJ/mol. Step 2 starts from the intermediate in the valley, at @{v} kJ/mol.
          - title: Measure each climb
            text: |
              A step's barrier runs from its own start to its own peak.
              $$E_{a1} = @{p1} - @{r} = @{p1 - r}\ \text{kJ/mol}$$
              $$E_{a2} = @{p2} - @{v} = @{p2 - v}\ \text{kJ/mol}$$
          - title: Pick the harder crossing
            text: |
              Step @{s} has both the larger barrier and the higher transition state. Far fewer collisions can cross it, so it limits the rate.
        takeaway: Measure each step's activation energy from the valley just before its peak.
      - id: profile-of-catalyzed-path
        title: From a mechanism to its energy profile
        skill: 6
        kind: chain
        prompt: |
          Iodide catalyzes the exothermic decomposition of hydrogen peroxide. Step 1 is slow.
          $$\ce{H2O2 + I- -> H2O + IO-}$$
          Step 2 is fast.
          $$\ce{H2O2 + IO- -> H2O + O2 + I-}$$
          Which describes the energy profile of this pathway?
        choice:
          right: A large barrier, a valley with IO⁻, then a small barrier
          wrong:
            - text: A small barrier, a valley with IO⁻, then a large barrier
              why: That pairs the slow step with the small barrier. A step is slow because few collisions can cross its barrier.
            - text: A large barrier, a valley with I⁻, then a small barrier
              why: I⁻ is the catalyst, present at both ends. Between the steps it has been turned into IO⁻.
            - text: A single low barrier, with IO⁻ at the top of the peak
              why: IO⁻ is a real species that lasts until its next reaction, so it lies in a valley. Two steps need two peaks.
        steps:
          - title: Count the transition states
            text: |
              Each elementary step passes over one peak, so this pathway has two peaks with a valley between them.
          - title: Identify what exists between the steps
            text: |
              IO⁻ is made in step 1 and used in step 2. It is the intermediate, and it sits in the valley.
          - title: Match the speeds to the barriers
            text: |
              Step 1 is slow, so it has the larger activation energy. The climb out of the valley is small, which is why IO⁻ reacts almost as soon as it forms.
        takeaway: A profile has one peak for each step and one valley for each stage in between.
      - id: slow-step-from-data
        title: Choosing a slow step that fits the data
        skill: 5
        kind: chain
        prompt: |
          $$\ce{2ICl + H2 -> I2 + 2HCl}$$
          Doubling [ICl] alone doubles the initial rate of this reaction. Doubling both [ICl] and [H₂] makes the rate four times as great. Which could be the slow **first** step of the mechanism?
        choice:
          right: ICl + H₂ → HI + HCl
          wrong:
            - text: 2 ICl + H₂ → I₂ + 2 HCl
              why: As a single step this would be second order in ICl, so doubling both would give eight times the rate.
            - text: 2 ICl → I₂ + Cl₂
              why: That would give four times the rate when both are doubled, but also when only [ICl] is doubled.
            - text: ICl → I + Cl
              why: That is first order in ICl, but H₂ would enter after the slow step and have no effect on the rate.
        steps:
          - title: Get the orders from the observations
            text: |
              Doubling [ICl] gives a factor of 2, so its order is 1. Doubling [H₂] as well gives a further $4/2 = 2$, so its order is 1 too.
              $$\text{rate} = k[\text{ICl}][\text{H}_2]$$
          - title: Turn the rate law into a collision
            text: |
              When the first step is slow, its own reactants make up the rate law. It must bring together one ICl and one H₂.
          - title: Check that the mechanism can be completed
            text: |
              A fast second step uses up the intermediate HI, and the two steps add to the overall equation.
              $$\ce{HI + ICl -> I2 + HCl}$$
        takeaway: A mechanism must add up to the overall equation and also reproduce the measured rate law.
      - id: ozone-pre-equilibrium
        title: A rate law with a fast first step
        skill: 5
        kind: chain
        prompt: |
          A mechanism for the decomposition of ozone begins with a fast, reversible step.
          $$\ce{O3 <=> O2 + O}$$
          A slow step follows.
          $$\ce{O + O3 -> 2O2}$$
          Which rate law does the mechanism predict?
        choice:
          right: $\text{rate} = k[\text{O}_3]^2/[\text{O}_2]$
          wrong:
            - text: $\text{rate} = k[\text{O}_3]^2$
              why: That replaces [O] with [O₃] alone. O₂ also takes part in the equilibrium, and it removes O atoms.
            - text: $\text{rate} = k[\text{O}_3]/[\text{O}_2]$
              why: That is the expression for [O] only. The slow step needs a second O₃ molecule as well.
            - text: $\text{rate} = k[\text{O}_3]^2\,[\text{O}_2]$
              why: That puts [O₂] on the wrong side when solving for [O]. More O₂ means fewer O atoms.
        steps:
          - title: Write the rate of the slow step
            text: |
              It is elementary, so its reactants give its rate law.
              $$\text{rate} = k_2[\text{O}][\text{O}_3]$$
              The O atom is an intermediate and has to be replaced.
          - title: Balance the two directions of the fast step
            text: |
              It reaches equilibrium long before the slow step disturbs it.
              $$k_1[\text{O}_3] = k_{-1}[\text{O}_2][\text{O}]$$
              $$[\text{O}] = \frac{k_1[\text{O}_3]}{k_{-1}[\text{O}_2]}$$
          - title: Substitute for the intermediate
            text: |
              The three constants merge into one measured $k$.
              $$\text{rate} = \frac{k_1 k_2}{k_{-1}} \cdot \frac{[\text{O}_3]^2}{[\text{O}_2]}$$
          - title: Check that the result makes sense
            text: |
              Extra O₂ captures O atoms before they can meet ozone. It should slow the reaction, and the rate law says that it does.
        takeaway: Use the fast equilibrium to replace an intermediate, keeping every species in that equilibrium.
