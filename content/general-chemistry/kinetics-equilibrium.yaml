skills:
  - Find a rate law from initial rates
  - Follow a first-order reaction over time
  - Link activation energy to the effect of temperature
  - Get a rate law from a mechanism
  - Find equilibrium amounts with an ICE table
  - Predict how a disturbance shifts an equilibrium
lessons:
  - id: rate-laws
    title: Rate Laws and Time
    cards:
      - title: Orders are measured, not guessed
        text: |
          A **rate law** says how the rate depends on concentrations.
          $$\text{rate} = k[\text{A}]^m[\text{B}]^n$$
          The **orders** $m$ and $n$ come from experiment, and can be zero, fractional or even negative. Multiplying [A] alone by a factor $f$ multiplies the rate by $f^m$.

          If making [A] 5 times as large makes the rate 25 times as large, then $5^m = 25$. Logarithms solve any such equation.
          $$m = \frac{\ln 25}{\ln 5} = 2$$
      - title: First order means a steady fraction
        text: |
          When the rate is $k[\text{A}]$, equal times remove equal **fractions** of what is left, not equal amounts.
          $$\ln\frac{[\text{A}]}{[\text{A}]_0} = -kt$$
          The ratio is the fraction **remaining**, and $k$ and $t$ must use the same unit of time. With $k = 0.020\ \text{min}^{-1}$, the fraction left after 30 min is
          $$e^{-0.60} \approx 0.55$$
          Another 30 min leaves 55% of that.
    problems:
      - id: orders-from-factors
        title: What four experiments say about order
        skill: 1
        prompt: |
          In four different reactions, the concentration of one substance is made **4 times** as large while all else is fixed. Match each result to the order in that substance.
        match:
          - left: The rate doubles
            right: Order ½
            why: The square root of 4 is 2.
          - left: The rate is 16 times as large
            right: Order 2
            why: The factor of 4 acts twice.
          - left: The rate does not change
            right: Order 0
            why: Any factor raised to the power 0 is 1.
          - left: The rate falls to a quarter
            right: Order −1
            why: The rate is divided by the factor, so this substance slows the reaction.
        steps:
          - title: Write how the rate responds to the change
            text: |
              Everything else in the rate law cancels between the two trials. With order $m$, the rate is multiplied by $4^m$.
          - title: Express each increase as a power of four
            text: |
              A factor of 16 is $4^2$. A factor of 2 is $\sqrt{4}$, or $4^{1/2}$, so a doubled rate does not mean second order.
          - title: Do the same for the other results
            text: |
              No change is a factor of 1, which is $4^0$. A quarter is $4^{-1}$.
        takeaway: An order is the power that turns the concentration's factor into the rate's factor.
      - id: first-order-remaining
        title: What is left after a given time
        skill: 2
        variants:
          - {s: N₂O₅, k: 6.2e-4, c: 0.250, t: 30.0}
          - {s: SO₂Cl₂, k: 2.2e-5, c: 0.0800, t: 480}
          - {s: H₂O₂, k: 7.3e-4, c: 0.880, t: 20.0}
        let:
          x: k * t * 60
        prompt: |
          Under certain conditions, @{s} disappears by a first-order reaction with $k = @{sci(k, 2)}\ \text{s}^{-1}$. If it starts at @{c} M, what is its concentration after @{t} min?
        number:
          answer: c * exp(-x)
          significant: 2
          unit: M
          slips:
            - value: c * exp(-k * t)
              why: That uses the time in minutes, but the rate constant is per second.
            - value: c * (1 - exp(-x))
              why: That is the concentration that has reacted, not what remains.
            - value: c * 10^(-x)
              why: That undoes a base-10 logarithm. The first-order law uses the natural logarithm.
        verify: near(ode(f(u, y) = -k * 60 * y, 0, c, t), answer, 0.0001)
        steps:
          - title: Put the time in the unit of the rate constant
            text: |
              The product $kt$ must have no units, so use $@{t} \times 60 = @{60 * t}$ s.
              $$\begin{aligned} kt &= (@{sci(k, 2)})(@{60 * t}) \\ &\approx @{fix(x, 3)} \end{aligned}$$
          - title: Find the fraction that survives
            text: |
              The natural logarithm of that fraction is $-kt$.
              $$e^{-@{fix(x, 3)}} \approx @{fix(exp(-x), 3)}$$
          - title: Apply it to the starting concentration
            text: |
              The same fraction would remain from any starting value.
              $$@{fix(exp(-x), 3)} \times @{c} \approx @{sig(c * exp(-x), 2)}\ \text{M}$$
        takeaway: In a first-order reaction, the product kt alone fixes the fraction that remains.
      - id: order-by-logarithms
        title: An order from awkward numbers
        skill: 1
        variants:
          - {c1: 0.200, c2: 0.360, r1: 3.00, r2: 7.24}
          - {c1: 0.120, c2: 0.174, r1: 1.60, r2: 3.36}
          - {c1: 0.050, c2: 0.350, r1: 2.50, r2: 6.61}
        let:
          f: c2 / c1
          g: r2 / r1
        prompt: |
          A gas X decomposes with a rate of $k[\text{X}]^m$. What is the order $m$, which need not be a whole number? Both trials are at the same temperature.

          | [X] (M) | Initial rate (mM/s) |
          |---|---|
          | @{c1} | @{r1} |
          | @{c2} | @{r2} |
        number:
          answer: log(g) / log(f)
          decimals: 1
          tolerance: 0.05
          slips:
            - value: g / f
              why: That divides one factor by the other. The order is an exponent, so it takes logarithms.
            - value: log(f) / log(g)
              why: That has the two logarithms the wrong way up. The rate's factor goes on top.
        verify: near(r1 / c1^answer, r2 / c2^answer)
        steps:
          - title: Compare the two trials as ratios
            text: |
              The concentration grows by a factor of $@{c2}/@{c1} = @{fix(f, 2)}$, and the rate by $@{r2}/@{r1} = @{fix(g, 2)}$.
          - title: Divide one rate law by the other
            text: |
              The unknown $k$ cancels, leaving the order as the only unknown.
              $$@{fix(f, 2)}^m = @{fix(g, 2)}$$
          - title: Bring the exponent down
            text: |
              Taking logarithms gives $m \ln @{fix(f, 2)} = \ln @{fix(g, 2)}$.
              $$m = \frac{\ln(@{fix(g, 2)})}{\ln(@{fix(f, 2)})} \approx @{fix(log(g) / log(f), 1)}$$
        takeaway: The order is the logarithm of the rate ratio divided by the logarithm of the concentration ratio.
      - id: predict-fourth-trial
        title: Predicting a new initial rate
        skill: 1
        kind: chain
        variants:
          - {r1: 2.0, r2: 6.0, r3: 24, a: 0.20, b: 0.50, m: 1, n: 2}
          - {r1: 1.5, r2: 13.5, r3: 27, a: 0.40, b: 0.30, m: 2, n: 1}
          - {r1: 0.80, r2: 7.2, r3: 7.2, a: 0.50, b: 0.40, m: 2, n: 0}
        let:
          fa: round(a * 10)
          fb: round(b * 10)
        prompt: |
          The table gives initial rates for a reaction between X and Y at one temperature. What is the missing rate?

          | Trial | [X] (M) | [Y] (M) | Rate (mM/s) |
          |---|---|---|---|
          | 1 | 0.10 | 0.10 | @{r1} |
          | 2 | 0.30 | 0.10 | @{r2} |
          | 3 | 0.30 | 0.20 | @{r3} |
          | 4 | @{a} | @{b} | ? |
        number:
          answer: r1 * fa^m * fb^n
          unit: mM/s
          slips:
            - value: r1 * fa * fb
              why: That assumes first order in both reactants, which the first three trials rule out.
            - value: r1 * fa^n * fb^m
              why: That swaps the two orders. Trials 1 and 2 give the order in X.
        verify: near(log(answer / r3), log(r2 / r1) * log(a / 0.3, 3) + log(r3 / r2) * log2(b / 0.2))
        steps:
          - title: Isolate the effect of one reactant
            text: |
              From trial 1 to trial 2, only [X] changes, and it triples. The rate grows by $@{r2}/@{r1} = @{3^m}$, so the order in X is @{m}.
          - title: Isolate the effect of the other
            text: |
              From trial 2 to trial 3, only [Y] changes, and it doubles. The rate's factor is $@{r3}/@{r2} = @{2^n}$, so the order in Y is @{n}.
          - title: Scale a known trial to the new concentrations
            text: |
              Trial 4 has @{fa} times the X and @{fb} times the Y of trial 1. Raise each factor to its order.
              $$@{r1} \times @{fa}^{@{m}} \times @{fb}^{@{n}} = @{r1 * fa^m * fb^n}\ \text{mM/s}$$
        takeaway: Once the orders are known, any trial can be scaled to a new one without finding k.
      - id: shelf-life
        title: How long a solution keeps
        skill: 2
        kind: chain
        variants:
          - {p: 12, d: 30, q: 40}
          - {p: 15, d: 14, q: 70}
          - {p: 8.0, d: 20, q: 35}
        let:
          f: 1 - p / 100
          g: 1 - q / 100
          k: -log(f) / d
        prompt: |
          A disinfectant solution loses its active ingredient by a first-order reaction. After @{d} days, @{p}% of it has been **lost**. How long after it was made will @{q}% have been lost?
        number:
          answer: -log(g) / k
          decimals: 0
          unit: days
          slips:
            - value: d * q / p
              why: That loses the same amount every day. The loss slows down as less remains.
            - value: d * log(q / 100) / log(p / 100)
              why: That puts the fractions lost into the logarithms. The law uses the fractions remaining.
            - value: -log(g) / k - d
              why: That counts from the measurement on day @{d}, not from when the solution was made.
        verify: near((1 - p / 100)^(answer / d), 1 - q / 100)
        steps:
          - title: Restate both losses as what remains
            text: |
              The first-order law tracks the survivors. The fraction left is @{fix(f, 2)} at @{d} days, and we want the time at which it is @{fix(g, 2)}.
          - title: Get the rate constant from the measurement
            text: |
              The logarithm of the fraction left is $-kt$. Per day,
              $$k = \frac{-\ln(@{fix(f, 2)})}{@{d}} \approx @{sig(k, 4)}$$
          - title: Use the same law to find the later time
            text: |
              The constant does not change as the solution ages.
              $$t = \frac{-\ln(@{fix(g, 2)})}{@{sig(k, 4)}} \approx @{fix(-log(g) / k, 0)}\ \text{days}$$
        takeaway: Convert a percent lost into a fraction remaining before taking any logarithm.
  - id: temperature-and-mechanisms
    title: Temperature and Mechanisms
    cards:
      - title: A barrier makes rate depend on temperature
        text: |
          Only collisions with at least the **activation energy**, $E_a$, can react. The Arrhenius equation compares rate constants at two **kelvin** temperatures.
          $$\ln\frac{k_2}{k_1} = \frac{E_a}{R}\left(\frac{1}{T_1} - \frac{1}{T_2}\right)$$
          With $R = 8.314$ J/(mol·K), $E_a$ is in joules per mole. If $k$ doubles from 300 K to 310 K, the left side is 0.693 and the bracket is $1.075 \times 10^{-4}$. That gives about 54 kJ/mol. A doubled rate constant gets the same job done in half the time.
      - title: The slow step is the bottleneck
        text: |
          A **mechanism** lists the elementary steps of a reaction. Each is a single molecular event, so its orders are just the numbers of molecules that react in it. The step A + B → C has the rate $k[\text{A}][\text{B}]$.

          If the first step is slow, its rate is the overall rate, and anything that joins in later is absent from the rate law. An **intermediate** is made in one step and used up in another.
      - title: Replacing an intermediate
        text: |
          If the slow step uses an intermediate, rewrite its concentration with the fast, reversible step that makes it.

          Suppose that 2 A ⇌ C is fast and C + B → D is slow, with the rate $k_2[\text{C}][\text{B}]$. The fast step runs equally quickly both ways.
          $$k_1[\text{A}]^2 = k_{-1}[\text{C}]$$
          So [C] is proportional to $[\text{A}]^2$. Merging the constants gives
          $$\text{rate} = k[\text{A}]^2[\text{B}]$$
    problems:
      - id: law-from-slow-first-step
        title: A rate law from a two-step mechanism
        skill: 4
        prompt: |
          At low temperatures, NO₂ oxidizes CO in two elementary steps. The first is slow.
          $$\ce{NO2 + NO2 -> NO3 + NO}$$
          The second is fast.
          $$\ce{NO3 + CO -> NO2 + CO2}$$
          What happens to the rate if [NO₂] is tripled and [CO] is doubled?
        choice:
          right: It becomes 9 times as large
          wrong:
            - text: It becomes 6 times as large
              why: That takes the orders from the overall equation, NO₂ + CO → NO + CO₂, which is not a single step.
            - text: It becomes 18 times as large
              why: That includes CO, which enters after the bottleneck. Extra CO only waits for NO₃ to be made.
            - text: It becomes 3 times as large
              why: One NO₂ is handed back later, but two must still collide in the slow step.
        steps:
          - title: Find the step that sets the pace
            text: |
              Each NO₃ reacts almost as soon as it appears, so products form only as quickly as the first step supplies it.
          - title: Write the rate law of that step
            text: |
              It is a collision of two NO₂ molecules, with no CO involved.
              $$\text{rate} = k[\text{NO}_2]^2$$
          - title: Apply the two changes
            text: |
              Tripling [NO₂] multiplies the rate by $3^2 = 9$. Doubling [CO] has no effect.
        takeaway: A reactant that enters after the slow step does not affect the rate.
      - id: activation-energy-from-two-constants
        title: An activation energy from two measurements
        skill: 3
        variants:
          - {k1: 2.0e-4, t1: 25, k2: 1.6e-3, t2: 45}
          - {k1: 3.5e-3, t1: 20, k2: 2.1e-2, t2: 50}
          - {k1: 1.2e-5, t1: 60, k2: 1.8e-4, t2: 90}
        let:
          L: log(k2 / k1)
          D: 1 / (t1 + 273) - 1 / (t2 + 273)
          E: 8.314 * L / D
        prompt: |
          A reaction's rate constant is @{sci(k1, 2)} s⁻¹ at @{t1} °C and @{sci(k2, 2)} s⁻¹ at @{t2} °C. What is its activation energy? Use $R = 8.314$ J/(mol·K).
        number:
          answer: E / 1000
          significant: 2
          unit: kJ/mol
          slips:
            - value: 0.008314 * L / (1 / t1 - 1 / t2)
              why: That uses Celsius temperatures. The Arrhenius equation needs kelvins.
            - value: E / 1000 / log(10)
              why: That takes the base-10 logarithm of the ratio in place of the natural one.
        verify: 'A(k, t) = k * exp(answer / (0.008314 * (t + 273))); near(A(k1, t1), A(k2, t2))'
        steps:
          - title: Measure how much the reaction speeds up
            text: |
              The warmer rate constant is @{round(k2 / k1)} times the cooler one.
              $$\ln(@{round(k2 / k1)}) \approx @{fix(L, 3)}$$
          - title: Find the change in reciprocal temperature
            text: |
              Use kelvins, and do not round early, because the two reciprocals are close.
              $$\frac{1}{@{t1 + 273}} - \frac{1}{@{t2 + 273}} \approx @{sci(D, 4)}$$
          - title: Solve the Arrhenius equation for the barrier
            text: |
              The logarithm equals $E_a/R$ times that difference.
              $$\begin{aligned} E_a &= \frac{(8.314)(@{fix(L, 3)})}{@{sci(D, 4)}} \\ &\approx @{sci(E, 2)}\ \text{J/mol} \end{aligned}$$
              That is @{sig(E / 1000, 2)} kJ/mol.
        takeaway: The more a given warming speeds up a reaction, the higher its activation energy.
      - id: which-speeds-up-more
        title: Two reactions warmed together
        skill: 3
        prompt: |
          Reaction 1 has an activation energy of 40 kJ/mol, and reaction 2 has one of 80 kJ/mol. Both are warmed through the same range of temperature, and the rate constant of reaction 1 **triples**. What happens to that of reaction 2?
        choice:
          right: It is multiplied by 9
          wrong:
            - text: It is multiplied by 6
              why: Doubling the barrier doubles the logarithm of the factor, not the factor itself.
            - text: It is multiplied by 3
              why: The same warming gives the same factor only when the barriers are equal.
            - text: It is multiplied by 1.5
              why: A higher barrier tends to make a reaction slower, but it also makes it more sensitive to temperature.
        steps:
          - title: See what the two reactions have in common
            text: |
              They share both temperatures, so in the Arrhenius equation $\ln(k_2/k_1)$ is simply proportional to $E_a$.
          - title: Scale the logarithm
            text: |
              For reaction 1 it is $\ln 3$. Reaction 2 has $80/40 = 2$ times the barrier, so its logarithm is $2\ln 3$.
          - title: Turn the logarithm back into a factor
            text: |
              Doubling a logarithm squares the number inside it.
              $$2\ln(3) = \ln(3^2) = \ln(9)$$
        takeaway: Warming gives the biggest proportional boost to the reaction with the highest barrier.
      - id: curing-time
        title: A curing time at a third temperature
        skill: 3
        kind: chain
        variants:
          - {a: 120, t1: 20, b: 50, t2: 30, t3: 60}
          - {a: 90, t1: 25, b: 45, t2: 35, t3: 55}
          - {a: 200, t1: 20, b: 60, t2: 35, t3: 65}
        let:
          D: 1 / (t1 + 273) - 1 / (t2 + 273)
          F: 1 / (t1 + 273) - 1 / (t3 + 273)
          B: log(a / b) / D
          L: B * F
        prompt: |
          A resin sets in @{a} min at @{t1} °C and in @{b} min at @{t2} °C. The setting time is inversely proportional to a rate constant that follows the Arrhenius equation. How long does it take to set at @{t3} °C?
        number:
          answer: a / exp(L)
          significant: 2
          tolerance: 3%
          unit: min
          slips:
            - value: a * (b / a)^((t3 - t1) / (t2 - t1))
              why: That applies the same factor for every @{t2 - t1} °C. The logarithm follows $1/T$, so each further step gains less.
            - value: a * exp(L)
              why: That multiplies the time by the gain in rate. A faster reaction takes less time.
        verify: 'u(t) = 1 / (t + 273); near(log(b / answer) / (u(t2) - u(t3)), log(a / b) / (u(t1) - u(t2)))'
        steps:
          - title: Turn the two times into a ratio of rate constants
            text: |
              A shorter time means a larger constant, so the ratio of the times is used upside down.
              $$\ln\frac{k_2}{k_1} = \ln\left(\frac{@{a}}{@{b}}\right) \approx @{fix(log(a / b), 4)}$$
          - title: Find how sensitive the resin is to temperature
            text: |
              From @{t1 + 273} K to @{t2 + 273} K, $1/T$ falls by @{sci(D, 4)}. Only the combination $E_a/R$ is needed.
              $$\frac{E_a}{R} = \frac{@{fix(log(a / b), 4)}}{@{sci(D, 4)}} \approx @{sig(B, 3)}\ \text{K}$$
          - title: Predict the gain at the new temperature
            text: |
              From @{t1 + 273} K to @{t3 + 273} K, $1/T$ falls by @{sci(F, 4)}.
              $$\begin{aligned} \ln\frac{k_3}{k_1} &= (@{sig(B, 3)})(@{sci(F, 4)}) \\ &\approx @{fix(L, 2)} \end{aligned}$$
          - title: Convert the gain to a time
            text: |
              Undoing the logarithm shows that the reaction is about @{sig(exp(L), 3)} times as fast as at @{t1} °C.
              $$\frac{@{a}}{@{sig(exp(L), 3)}} \approx @{sig(a / exp(L), 2)}\ \text{min}$$
        takeaway: Two temperatures fix the activation energy, which then predicts the rate at any other.
      - id: half-order-mechanism
        title: A mechanism that starts by splitting a molecule
        skill: 4
        kind: chain
        prompt: |
          A mechanism for chlorinating CHCl₃ begins with a fast, reversible step.
          $$\ce{Cl2 <=> 2Cl}$$
          A slow step follows.
          $$\ce{Cl + CHCl3 -> HCl + CCl3}$$
          A fast step then turns the CCl₃ into CCl₄. Which expression does the mechanism predict for the rate?
        choice:
          right: $k[\text{CHCl}_3][\text{Cl}_2]^{1/2}$
          wrong:
            - text: $k[\text{CHCl}_3][\text{Cl}_2]$
              why: That makes [Cl] proportional to [Cl₂]. Atoms recombine in pairs, so it is the square of [Cl] that is proportional.
            - text: $k[\text{CHCl}_3][\text{Cl}_2]^2$
              why: That attaches the coefficient 2 to the wrong species. It is [Cl] that is squared in the fast step.
            - text: $k[\text{Cl}_2]$
              why: That is the rate of the first step, which is fast and mostly undone. The slow step sets the pace.
        steps:
          - title: Write the rate of the bottleneck
            text: |
              The slow step is a collision between one Cl atom and one CHCl₃.
              $$\text{rate} = k_2[\text{Cl}][\text{CHCl}_3]$$
              Cl is an intermediate, so its concentration has to be rewritten.
          - title: Balance the two directions of the fast step
            text: |
              One molecule splits going forward, and two atoms must meet going back.
              $$k_1[\text{Cl}_2] = k_{-1}[\text{Cl}]^2$$
          - title: Solve for the intermediate
            text: |
              Divide by $k_{-1}$ and take the square root.
              $$[\text{Cl}] = \sqrt{\frac{k_1}{k_{-1}}}\;[\text{Cl}_2]^{1/2}$$
          - title: Substitute and merge the constants
            text: |
              An experiment sees only their combination, $k$.
              $$\text{rate} = k[\text{CHCl}_3][\text{Cl}_2]^{1/2}$$
        takeaway: An order of one half suggests that a reactant splits in two before the slow step.
  - id: equilibrium
    title: Chemical Equilibrium
    cards:
      - title: A ratio that always returns
        text: |
          At **equilibrium**, a reaction and its reverse run equally fast. Products over reactants, each raised to its coefficient, then equals a constant. For A + 2 B ⇌ C,
          $$K_c = \frac{[\text{C}]}{[\text{A}][\text{B}]^2}$$
          The same ratio at any other moment is called $Q$. If $Q$ is below $K$, the reaction runs forward, and if it is above, the reaction runs backward. For gases, partial pressures can be used in the same way.
      - title: The ICE table
        text: |
          List the **initial** amounts, the **changes** as multiples of $x$, and the **equilibrium** amounts. Take A ⇌ B + C, with $K_c = 0.50$.

          | Molarity | A | B | C |
          |---|---|---|---|
          | Initial | 1.0 | 0 | 0 |
          | Change | $-x$ | $+x$ | $+x$ |
          | Equilibrium | $1.0 - x$ | $x$ | $x$ |

          Then $x^2 = 0.50(1.0 - x)$. This quadratic has the roots 0.50 and −1.0. A concentration cannot be negative, so $x$ is 0.50 M.
      - title: Disturbing an equilibrium
        text: |
          By **Le Chatelier's principle**, a system shifts so as to partly undo a change.

          Adding a reactant drives it forward. Giving gases more room favors the side with more gas molecules. Both of these change $Q$ and leave $K$ alone.

          **Only temperature changes the constant.** Heating favors the endothermic direction, and cooling favors the exothermic one. A catalyst speeds up both directions equally and causes no shift.
    problems:
      - id: four-disturbances
        title: Four changes to one equilibrium
        skill: 6
        prompt: |
          $$\ce{CO(g) + 2H2(g) <=> CH3OH(g)}$$
          This reaction is exothermic. Match each change made to an equilibrium mixture to its effect on the amount of methanol and on $K$.
        match:
          - left: Adding H₂ at fixed volume
            right: More methanol, same $K$
            why: Extra reactant lowers $Q$, so the reaction runs forward.
          - left: Cooling the mixture
            right: More methanol, larger $K$
            why: Cooling favors the direction that releases heat, and does so by changing the constant.
          - left: Enlarging the container
            right: Less methanol, same $K$
            why: More room favors three gas molecules over one.
          - left: Adding a catalyst
            right: No change in either
            why: Both directions speed up by the same factor.
        steps:
          - title: Pick out any change that alters the constant
            text: |
              Only a change in temperature can. The forward reaction releases heat, so cooling raises $K$ and gives more methanol.
          - title: Test the other changes on the quotient
            text: |
              They can act only through the concentrations.
              $$Q = \frac{[\text{CH}_3\text{OH}]}{[\text{CO}][\text{H}_2]^2}$$
              More H₂ lowers $Q$. Doubling the volume divides the top by 2 and the bottom by 8, which raises $Q$. A catalyst does not appear at all.
          - title: Let the quotient return to the constant
            text: |
              A low $Q$ is corrected by making methanol, and a high $Q$ by breaking some of it up.
        takeaway: Temperature moves K, while every other disturbance can only move Q.
      - id: isomers-after-addition
        title: A new equilibrium after adding reactant
        skill: 5
        kind: chain
        variants:
          - {a: 0.020, b: 0.050, d: 0.014}
          - {a: 0.010, b: 0.025, d: 0.028}
          - {a: 0.012, b: 0.030, d: 0.035}
        let:
          K: b / a
          x: (K * (a + d) - b) / (1 + K)
        prompt: |
          With a catalyst, butane and isobutane interconvert.

          butane(g) ⇌ isobutane(g)

          A rigid flask at equilibrium holds @{a} M butane and @{b} M isobutane. More butane is injected, raising its concentration by @{d} M at the same temperature. What is the concentration of **isobutane** once equilibrium returns?
        number:
          answer: b + x
          decimals: 3
          unit: M
          slips:
            - value: K * (a + d)
              why: That holds butane at its raised value, but some of it is used up in making isobutane.
            - value: b + d
              why: That converts all of the added butane. A shift undoes only part of a disturbance.
            - value: x
              why: That is the change, $x$. It adds to the isobutane already there.
        verify: near(answer / (a + b + d), b / (a + b))
        steps:
          - title: Get the constant from the original mixture
            text: |
              It was at equilibrium, and the temperature does not change.
              $$K_c = \frac{@{b}}{@{a}} = @{fix(K, 1)}$$
          - title: Start a new ICE table after the injection
            text: |
              Butane is now at @{fix(a + d, 3)} M, so $Q$ is too small and some amount $x$ turns into isobutane.
              $$\frac{@{b} + x}{@{fix(a + d, 3)} - x} = @{fix(K, 1)}$$
          - title: Solve for the change
            text: |
              Multiply out and collect the terms in $x$.
              $$\begin{aligned} @{b} + x &= @{fix(K * (a + d), 4)} - @{fix(K, 1)}x \\ @{fix(1 + K, 1)}x &= @{fix(K * d, 4)} \\ x &= @{fix(x, 3)} \end{aligned}$$
          - title: Find the new concentration and check it
            text: |
              Isobutane rises to $@{b} + @{fix(x, 3)} = @{fix(b + x, 3)}$ M. The ratio is back to $@{fix(b + x, 3)}/@{fix(a + d - x, 3)} = @{fix(K, 1)}$.
        takeaway: After a disturbance, the disturbed amounts become the initial row of a new ICE table.
      - id: ice-with-quadratic
        title: An equilibrium that needs the quadratic formula
        skill: 5
        variants:
          - {c: 0.200}
          - {c: 0.0500}
          - {c: 0.150}
        let:
          disc: 0.042^2 + 4 * 0.042 * c
          x: (sqrt(disc) - 0.042) / 2
        prompt: |
          $$\ce{PCl5(g) <=> PCl3(g) + Cl2(g)}$$
          At 250 °C, $K_c = 0.042$. A rigid flask at that temperature starts with only PCl₅, at @{c} M. What is [Cl₂] at equilibrium?
        number:
          answer: x
          significant: 2
          unit: M
          slips:
            - value: sqrt(0.042 * c)
              why: That leaves PCl₅ at @{c} M, but about @{fix(100 * x / c, 0)}% of it decomposes.
            - value: c - x
              why: That is the PCl₅ that remains.
        verify: near(answer, ode(f(t, y) = 0.042 * (c - y) - y^2, 0, 0, 200), 0.0001)
        steps:
          - title: Write the equilibrium amounts with one unknown
            text: |
              If a concentration $x$ of PCl₅ decomposes, each product reaches $x$.
              $$\frac{x^2}{@{c} - x} = 0.042$$
          - title: Rearrange into a quadratic
            text: |
              The constant is not tiny beside @{c}, so the $x$ in the denominator cannot be dropped.
              $$x^2 + 0.042x - @{0.042 * c} = 0$$
          - title: Take the root that makes physical sense
            text: |
              The discriminant is $0.042^2 + 4 \times @{0.042 * c} \approx @{sig(disc, 4)}$. Only the positive root can be a concentration.
              $$\begin{aligned} x &= \frac{-0.042 + \sqrt{@{sig(disc, 4)}}}{2} \\ &\approx @{sig(x, 2)}\ \text{M} \end{aligned}$$
        takeaway: When K is not far smaller than the starting concentration, keep x and solve the quadratic.
      - id: argon-added
        title: Adding a gas that does not react
        skill: 6
        kind: chain
        variants:
          - {how: while a moving piston keeps the total pressure constant, key: more, vol: 'To keep the total pressure fixed, the piston must move out. Both reacting gases are diluted by the same factor.', shift: 'Dilution shrinks the squared numerator more than the denominator, so the quotient falls below the constant. More N₂O₄ splits.'}
          - {how: while the volume is held constant, key: none, vol: 'The total pressure rises, but the same moles of NO₂ and N₂O₄ still fill the same volume. Their concentrations do not change.', shift: 'The quotient still equals the constant, so there is nothing to correct and no shift occurs.'}
        prompt: |
          $$\ce{N2O4(g) <=> 2NO2(g)}$$
          Argon is added to this equilibrium mixture at constant temperature, @{how}. Assuming ideal gases, what happens to the number of moles of NO₂?
        choice:
          pick: key
          options:
            - id: more
              text: It rises, because $Q$ falls below $K$
              why: Argon lowers the mole fractions of both gases, but at a fixed volume their concentrations are the same as before.
            - id: none
              text: It stays the same, because $Q$ does
              why: Argon is not in $Q$, but here it expands the container and so dilutes the gases that are.
            - id: less
              text: It falls, because $Q$ rises above $K$
              why: That follows from squeezing the reacting gases into a smaller volume, which adding argon does not do.
            - id: constant
              text: It falls, because $K$ becomes smaller
              why: The constant depends only on the temperature, which has not changed.
        steps:
          - title: Write down what decides a shift
            text: |
              The quotient contains only the reacting gases, so argon can matter only by changing their concentrations.
              $$Q = \frac{[\text{NO}_2]^2}{[\text{N}_2\text{O}_4]}$$
          - title: Work out what happens to those concentrations
            text: |
              @{vol}
          - title: Compare the quotient with the constant
            text: |
              @{shift}
        takeaway: An unreactive gas shifts an equilibrium only if it changes the volume.
      - id: drive-an-esterification
        title: The excess needed for a target yield
        skill: 5
        kind: chain
        variants:
          - {a: 1.00, p: 85}
          - {a: 2.00, p: 88}
          - {a: 0.500, p: 95}
        let:
          x: a * p / 100
          y: x^2 / (4 * (a - x))
        prompt: |
          acid + alcohol ⇌ ester + water

          All four substances form one liquid mixture, so all four appear in the constant, $K_c = 4.0$. A chemist starts with only @{a} mol of the acid and some alcohol. How much alcohol must be supplied for @{p}% of the acid to be converted at equilibrium?
        number:
          answer: x + y
          significant: 2
          unit: mol
          slips:
            - value: y
              why: That is the alcohol left at equilibrium. More was supplied, since some became ester.
            - value: x
              why: That is only the alcohol that reacts. With none left over, the reaction would run backward.
        verify: near(root(f(z) = z^2 - 4 * (a - z) * (answer - z), 0, min(a, answer)), a * p / 100)
        steps:
          - title: Fill in the equilibrium amounts that the target fixes
            text: |
              Converting @{p}% makes @{sig(x, 3)} mol each of ester and water, and leaves @{sig(a - x, 2)} mol of acid.
          - title: Put them into the constant
            text: |
              With two substances on each side, the volume cancels and moles can be used. Let $y$ be the alcohol present at equilibrium.
              $$\frac{(@{sig(x, 3)})^2}{(@{sig(a - x, 2)})\,y} = 4.0$$
          - title: Solve for the alcohol that must remain
            text: |
              This much is needed just to hold back the reverse reaction.
              $$y = \frac{(@{sig(x, 3)})^2}{(4.0)(@{sig(a - x, 2)})} \approx @{fix(y, 2)}\ \text{mol}$$
          - title: Add the alcohol that was consumed
            text: |
              Each ester molecule used one alcohol molecule.
              $$@{fix(y, 2)} + @{sig(x, 3)} \approx @{sig(x + y, 2)}\ \text{mol}$$
        takeaway: An ICE table can be worked backward, from the equilibrium that you want to the amounts that you must start with.
