skills:
  - Recognize a dynamic equilibrium from rates, graphs and particles
  - Write, calculate and interpret an equilibrium constant
  - Find K for a reversed, scaled or combined reaction
  - Find equilibrium amounts from starting conditions
  - Predict a shift with Q or Le Chatelier's principle
  - Relate solubility to Ksp, with and without a common ion
lessons:
  - id: equilibrium-constant
    title: Equilibrium and Its Constant
    cards:
      - title: Equal rates, steady amounts
        text: |
          As reactants are used, a reversible reaction slows. As products build up, its reverse speeds up. At **equilibrium** the two rates are equal, so the concentrations stop changing while both reactions go on.

          The concentrations are constant, not equal. On this graph the curves cross at about 1 min, but equilibrium arrives only when they level off, at about 5 min.
        figures:
          - alt: A reactant falls from 1.0 M to 0.25 M while a product rises from 0 to 0.75 M. The curves cross near 1 minute and are level after about 5 minutes.
            plot: |
              x 0..8 "Time (min)" step=1
              y 0..1 "Concentration (M)" step=0.25
              axes height=120
              fn 0.25 + 0.75*exp(-x) "reactant" at=6
              fn 0.75 - 0.75*exp(-x) "product" at=6
      - title: Writing the constant
        text: |
          Put products over reactants, each raised to its coefficient. Leave out pure solids and liquids, whose concentrations cannot change. For N₂ + 3 H₂ ⇌ 2 NH₃,
          $$K_c = \frac{[\text{NH}_3]^2}{[\text{N}_2][\text{H}_2]^3}$$
          $K_c$ uses equilibrium molarities, and $K_p$ uses equilibrium partial pressures. A very large $K$ means that the reaction goes nearly to completion. A very small one means that it barely starts.
      - title: One measurement fixes the rest
        text: |
          All the changes follow the coefficients, so an **ICE table** (initial, change, equilibrium) needs only one of them. For A ⇌ 2 B, suppose that 1.0 M of A gives 0.40 M of B.

          | Molarity | A | B |
          |---|---|---|
          | Initial | 1.0 | 0 |
          | Change | −0.20 | +0.40 |
          | Equilibrium | 0.80 | 0.40 |

          Then $K_c = 0.40^2/0.80 = 0.20$.
    problems:
      - id: match-expressions
        title: Expressions for reactions with solids
        skill: 2
        prompt: |
          Match each reaction to its expression for $K_c$. Carbon, nickel and nickel oxide are solids, and CO and CO₂ are gases.
        match:
          - left: C + CO₂ ⇌ 2 CO
            right: $[\text{CO}]^2/[\text{CO}_2]$
            why: The coefficient of CO becomes a power, and solid carbon is left out.
          - left: 2 CO ⇌ C + CO₂
            right: $[\text{CO}_2]/[\text{CO}]^2$
            why: CO is now the reactant, so its square goes underneath.
          - left: NiO + CO ⇌ Ni + CO₂
            right: $[\text{CO}_2]/[\text{CO}]$
            why: Both solids drop out, which leaves one product gas over one reactant gas.
          - left: Ni + CO₂ ⇌ NiO + CO
            right: $[\text{CO}]/[\text{CO}_2]$
            why: CO is the product gas, and both coefficients are 1.
        steps:
          - title: Cross out the solids
            text: |
              A solid's concentration is fixed by its density, however much is present. So C, Ni and NiO do not appear.
          - title: Put the product gas on top
            text: |
              CO is on top for the two reactions that make it, and CO₂ is on top for the other two.
          - title: Turn coefficients into powers
            text: |
              The carbon reactions involve 2 CO, so [CO] is squared in those. The nickel reactions involve only one.
        takeaway: An equilibrium expression contains only gases and dissolved species.
      - id: labeled-solid
        title: A tracer in a saturated solution
        skill: 1
        prompt: |
          Solid PbI₂ made with radioactive iodine is added to a saturated solution of ordinary PbI₂. The mixture is stirred for a day in a closed flask at constant temperature, then filtered. What is found in the solution?
        choice:
          right: Radioactive iodide, with the total [I⁻] unchanged
          wrong:
            - text: No radioactive iodide, with the total [I⁻] unchanged
              why: That treats equilibrium as a standstill. Ions keep leaving and rejoining the solid.
            - text: Radioactive iodide, with the total [I⁻] increased
              why: The solution was already saturated, so ions return to the solid as fast as they leave it.
            - text: No radioactive iodide, with the total [I⁻] decreased
              why: More solid surface speeds up dissolving and precipitating equally, so it draws no net iodide out.
        steps:
          - title: Describe a saturated solution in terms of rates
            text: |
              In contact with the solid, it dissolves and precipitates PbI₂ at equal rates. Neither rate is zero.
              $$\ce{PbI2(s) <=> Pb^2+ + 2I-}$$
          - title: Follow the labeled ions
            text: |
              The ions leaving the new solid are radioactive, while most of those arriving are ordinary. So radioactivity spreads into the solution.
          - title: Follow the total
            text: |
              Each ion that leaves is matched by one that arrives, so the total concentration of iodide holds steady.
        takeaway: At equilibrium, particles keep changing places while the amounts stay the same.
      - id: constant-from-moles
        title: A constant from one equilibrium amount
        skill: 2
        kind: chain
        variants:
          - {a: 1.00, b: 0.80, p: 0.60, V: 2.0}
          - {a: 1.20, b: 0.90, p: 0.80, V: 5.0}
          - {a: 2.00, b: 1.00, p: 0.40, V: 4.0}
        let:
          s: (a - p) / V
          o: (b - p / 2) / V
          t: p / V
          K: t^2 / (s^2 * o)
        prompt: |
          $$\ce{2SO2(g) + O2(g) <=> 2SO3(g)}$$
          A rigid @{V} L vessel is filled with @{a} mol of SO₂ and @{b} mol of O₂ and held at a high temperature. At equilibrium it contains @{p} mol of SO₃. What is $K_c$?
        number:
          answer: K
          significant: 2
          slips:
            - value: K / V
              why: That puts moles into the expression. The volume does not cancel here, since the two sides have different moles of gas.
            - value: t^2 / ((a / V)^2 * b / V)
              why: That uses the starting amounts of the reactants. Some of each was consumed.
            - value: t / (s * o)
              why: That leaves out the squares that come from the coefficients of SO₂ and SO₃.
        verify: near(2 * root(f(x) = (2 * x)^2 * V - answer * (a - 2 * x)^2 * (b - x), 0, a / 2), p)
        steps:
          - title: Find what is left of each reactant
            text: |
              Making @{p} mol of SO₃ uses the same amount of SO₂ and half as much O₂. That leaves $@{a} - @{p} = @{fix(a - p, 2)}$ mol of SO₂ and $@{b} - @{fix(p / 2, 2)} = @{fix(b - p / 2, 2)}$ mol of O₂.
          - title: Turn the amounts into concentrations
            text: |
              Dividing by @{V} L gives @{sig(s, 2)} M SO₂, @{sig(o, 2)} M O₂ and @{sig(t, 2)} M SO₃.
          - title: Fill in the equilibrium expression
            text: |
              Both sulfur oxides have a coefficient of 2, so both are squared.
              $$\begin{aligned} K_c &= \frac{[\text{SO}_3]^2}{[\text{SO}_2]^2[\text{O}_2]} \\ &= \frac{(@{sig(t, 2)})^2}{(@{sig(s, 2)})^2(@{sig(o, 2)})} \approx @{sig(K, 2)} \end{aligned}$$
        takeaway: Only equilibrium concentrations belong in the expression for Kc.
      - id: rates-at-crossing
        title: The moment when two curves cross
        skill: 1
        prompt: |
          Gas X is sealed in a flask, where the reaction X ⇌ 2 Y takes place. Which statement is true at the moment when the two curves cross?
        figures:
          - alt: X falls from 0.8 M and levels off at 0.3 M. Y rises from 0 and levels off at 1.0 M. The curves cross at about 11 s, while both are still steep.
            plot: |
              x 0..80 "Time (s)" step=20
              y 0..1.2 "Concentration (M)" step=0.2
              axes height=150
              fn 0.3 + 0.5*exp(-x/15) "X" at=65
              fn 1 - exp(-x/15) "Y" at=65
        choice:
          right: Both reactions are running, and the forward one is faster
          wrong:
            - text: Both reactions are running, and their two rates are equal
              why: The concentrations are equal there, not the rates. Equal rates would make both curves level.
            - text: Both reactions are running, and the reverse one is faster
              why: The curve for Y is steeper only because two Y form from each X. A faster reverse reaction would make Y fall.
            - text: Only the forward reaction has started running so far
              why: The reverse reaction does not wait for equilibrium. It begins as soon as there is any Y.
        steps:
          - title: Look at the slopes rather than the heights
            text: |
              At the crossing, X is still falling and Y is still rising. The system has not reached equilibrium.
          - title: Decide which reactions can occur
            text: |
              Both X and Y are present, so X is splitting and Y is recombining.
          - title: Compare the two rates
            text: |
              The net change is the forward rate minus the reverse rate. Y is accumulating, so the forward rate is larger. The rates match only after about 70 s, where the curves are level.
        takeaway: Equilibrium shows as level curves, not as crossing ones.
      - id: counting-molecules-over-time
        title: Two samples of the same equilibrium
        skill: 1
        kind: chain
        variants:
          - {N: 40, a: 22, b: 13, c: 10, x0: 4, y0: 56}
          - {N: 30, a: 24, b: 21, c: 20, x0: 12, y0: 36}
          - {N: 50, a: 26, b: 14, c: 10, x0: 50, y0: 30}
        let:
          K: (N - c) / c
          T: x0 + y0
        prompt: |
          A simulation of X(g) ⇌ Y(g) gives these counts of molecules.

          | Time (s) | X | Y |
          |---|---|---|
          | 0 | @{N} | 0 |
          | 10 | @{a} | @{N - a} |
          | 20 | @{b} | @{N - b} |
          | 60 | @{c} | @{N - c} |
          | 90 | @{c} | @{N - c} |

          A second run at the same temperature starts with @{x0} X and @{y0} Y. About how many molecules of **X** will it have at equilibrium?
        choice:
          show: '@{fix(it, 0)}'
          right: {value: T / (1 + K)}
          wrong:
            - value: c
              why: Two runs reach the same ratio, not the same counts. This one has more molecules in all.
            - value: T / 2
              why: Equilibrium makes the two rates equal, not the two amounts.
            - value: T * K / (1 + K)
              why: That turns the ratio over, and gives the number of Y molecules.
        verify: near(ode(f(t, x) = -(N - c) / N * x + c / N * (x0 + y0 - x), 0, x0, 30), answer, 0.0001)
        steps:
          - title: Find where the first run is at equilibrium
            text: |
              The counts stop changing from 60 s on. The volume cancels for this reaction, so the counts give the constant directly.
              $$K = \frac{@{N - c}}{@{c}} = @{K}$$
          - title: See what is fixed in the second run
            text: |
              Each X becomes one Y, so the total stays at $@{x0} + @{y0} = @{T}$. At the same temperature, the ratio of Y to X must again settle at @{K}.
          - title: Split the total in that ratio
            text: |
              With $n$ molecules of X, there are $@{K}n$ of Y.
              $$n + @{K}n = @{T}$$
              $$n = \frac{@{T}}{@{1 + K}} = @{T / (1 + K)}$$
        takeaway: Any starting mixture at one temperature ends at the same value of K, though not at the same amounts.
      - id: kp-from-total-pressure
        title: A constant from a total pressure
        skill: 2
        kind: chain
        variants:
          - {P0: 2.00, P: 2.40}
          - {P0: 1.00, P: 1.30}
          - {P0: 3.00, P: 3.25}
        let:
          x: P - P0
          K: (2 * x)^2 * x / (P0 - 2 * x)^2
        prompt: |
          $$\ce{2NOCl(g) <=> 2NO(g) + Cl2(g)}$$
          A rigid flask initially holds only NOCl, at @{P0} atm. At the same temperature, the **total** pressure at equilibrium is @{P} atm. What is $K_p$?
        choice:
          show: '@{sig(it, 2)}'
          right: {value: K}
          wrong:
            - value: (2 * x)^2 * x / P0^2
              why: That keeps NOCl at its starting pressure, although a good part of it has decomposed.
            - value: 2 * x * x / (P0 - 2 * x)
              why: That has the right pressures but leaves out both squares.
            - value: x^3 / (P0 - x)^2
              why: That changes all three gases by the same amount. NO and NOCl change twice as much as Cl₂.
        verify: 'z = root(f(z) = z^3 * P0 / 2 - answer * (1 - z)^2, 0, 1); near(P0 * (1 + z / 2), P)'
        steps:
          - title: Write each pressure with one unknown
            text: |
              If Cl₂ reaches a pressure $x$, then NO reaches $2x$ and NOCl falls to $@{P0} - 2x$.
          - title: Make them add up to the total
            text: |
              The terms in $2x$ cancel, so the rise in pressure is just $x$.
              $$(@{P0} - 2x) + 2x + x = @{P}$$
              $$x = @{fix(x, 2)}\ \text{atm}$$
          - title: List the equilibrium pressures
            text: |
              Cl₂ is at @{fix(x, 2)} atm and NO is at @{fix(2 * x, 2)} atm. NOCl is at $@{P0} - @{fix(2 * x, 2)} = @{fix(P0 - 2 * x, 2)}$ atm.
          - title: Evaluate the constant
            text: |
              Square the pressures of NO and NOCl, as their coefficients require.
              $$K_p = \frac{(@{fix(2 * x, 2)})^2(@{fix(x, 2)})}{(@{fix(P0 - 2 * x, 2)})^2} \approx @{sig(K, 2)}$$
        takeaway: A total pressure supplies the one equation needed to complete an ICE table.
  - id: working-with-k
    title: Calculating with K
    cards:
      - title: Changing the equation changes K
        text: |
          Coefficients are exponents in $K$, so the rules differ from those for $\Delta H$.

          | Change to the equation | New constant |
          |---|---|
          | Reverse it | $1/K$ |
          | Multiply it by $n$ | $K^n$ |
          | Add two equations | $K_1 K_2$ |

          If A ⇌ B has $K = 5$, then 2 B ⇌ 2 A has $K = (1/5)^2 = 0.04$. Halving an equation takes a square root.
      - title: Solving an ICE table
        text: |
          Write each change as a multiple of $x$, and put the equilibrium row into $K$. For A + B ⇌ C + D with $K = 9$, starting from 1.0 M each of A and B,
          $$\frac{x^2}{(1.0 - x)^2} = 9$$
          Take the square root of both sides to get $x = 3(1.0 - x)$, so $x = 0.75$ M. Then answer what was asked, which may not be $x$ itself.
      - title: Shortcuts for an extreme K
        text: |
          When $K$ is **tiny**, hardly any reactant is used, so keep it at its starting value. For A ⇌ B + C with $K = 10^{-8}$ and 1.0 M of A, $x^2 \approx 10^{-8}$ and $x \approx 10^{-4}$ M.

          When $K$ is **huge**, first let the limiting reactant react completely. Then use $K$ to find the trace of it that remains. That trace is small, but it is never zero.
    problems:
      - id: reverse-and-halve
        title: The constant of a rewritten equation
        skill: 3
        variants:
          - {K: 0.0016}
          - {K: 0.040}
          - {K: 6.25}
        prompt: |
          At a certain temperature, $K_c = @{K}$ for this reaction.
          $$\ce{N2(g) + 3H2(g) <=> 2NH3(g)}$$
          What is $K_c$ for the reaction below at that temperature?
          $$\ce{NH3(g) <=> 1/2N2(g) + 3/2H2(g)}$$
        number:
          answer: 1 / sqrt(K)
          significant: 2
          slips:
            - value: 1 / K
              why: That reverses the equation but does not halve it.
            - value: 1 / (2 * K)
              why: That halves the constant. Halving the coefficients halves the exponents, which is a square root.
            - value: sqrt(K)
              why: That halves the equation but leaves NH₃ as the product.
        verify: 'am = root(f(x) = x^2 / (0.5 * 2^3) - K, 0, 100); near(answer, 0.5^0.5 * 2^1.5 / am)'
        steps:
          - title: Compare the two equations
            text: |
              NH₃ has moved from the right to the left, and every coefficient is half of what it was.
          - title: Account for the reversal
            text: |
              Products and reactants trade places in the expression, which inverts it.
              $$\frac{1}{@{K}} = @{1 / K}$$
          - title: Account for the halving
            text: |
              Every exponent is halved, so the whole expression is raised to the power $\tfrac12$.
              $$K_c = \sqrt{@{1 / K}} = @{sig(1 / sqrt(K), 2)}$$
        takeaway: Reversing an equation inverts K, and scaling it raises K to that power.
      - id: pressure-over-solid
        title: The pressure above a decomposing solid
        skill: 4
        variants:
          - {K: 0.11}
          - {K: 0.36}
          - {K: 0.060}
        prompt: |
          $$\ce{NH4HS(s) <=> NH3(g) + H2S(g)}$$
          Excess solid NH₄HS is sealed in an evacuated flask at a temperature where $K_p = @{K}$, with pressures in atm. What is the total pressure at equilibrium?
        number:
          answer: 2 * sqrt(K)
          decimals: 2
          unit: atm
          slips:
            - value: sqrt(K)
              why: That is the partial pressure of one gas. Both contribute to the total.
            - value: K
              why: The constant is the product of the two pressures, not their sum.
        verify: near((answer / 2) * (answer / 2), K)
        steps:
          - title: Write the expression without the solid
            text: |
              The amount of solid does not matter as long as some remains.
              $$K_p = P_{\text{NH}_3} \, P_{\text{H}_2\text{S}}$$
          - title: Use the fact that the gases form together
            text: |
              The flask began with no gas, so each reaches the same pressure, $x$, and $x^2 = @{K}$.
              $$x = \sqrt{@{K}} \approx @{fix(sqrt(K), 3)}\ \text{atm}$$
          - title: Add the two partial pressures
            text: |
              A gauge reads both gases at once.
              $$2 \times @{fix(sqrt(K), 3)} \approx @{fix(2 * sqrt(K), 2)}\ \text{atm}$$
        takeaway: Gases that come only from a solid appear in the ratio of their coefficients.
      - id: hydrogen-iodide-from-product
        title: Reaching equilibrium from the product side
        skill: 4
        kind: chain
        variants:
          - {K: 49, c: 0.90}
          - {K: 64, c: 0.50}
          - {K: 36, c: 1.20}
        let:
          r: sqrt(K)
          x: c / (r + 2)
        prompt: |
          $$\ce{H2(g) + I2(g) <=> 2HI(g)}$$
          At a certain temperature, $K_c = @{K}$. A rigid flask at that temperature initially holds only HI, at @{c} M. What is [HI] at equilibrium?
        choice:
          show: '@{fix(it, 2)} M'
          right: {value: c - 2 * x}
          wrong:
            - value: x
              why: That is $x$, the concentration of H₂ or of I₂.
            - value: c - c / (r + 1)
              why: That lowers [HI] by $x$. Two HI molecules are used for each H₂ formed.
            - value: c - 2 * c / (K + 2)
              why: That takes the square root of the concentrations but not of $K_c$.
        verify: near(answer, ode(f(t, y) = 2 * (K * ((c - y) / 2)^2 - y^2), 0, c, 4), 0.0001)
        steps:
          - title: Decide which way the reaction runs
            text: |
              With no H₂ or I₂ present, it must run in reverse. If each of them reaches $x$, then HI falls to $@{c} - 2x$.
          - title: Put those into the expression as written
            text: |
              HI is still the product of the given equation, so it stays on top.
              $$\frac{(@{c} - 2x)^2}{x^2} = @{K}$$
          - title: Take the square root and solve
            text: |
              Both sides are perfect squares, which avoids a quadratic.
              $$@{c} - 2x = @{r}x$$
              $$x = \frac{@{c}}{@{r + 2}} = @{sig(x, 2)}\ \text{M}$$
          - title: Return to the species asked for
            text: |
              Two HI are lost for each H₂ gained.
              $$@{c} - 2(@{sig(x, 2)}) = @{fix(c - 2 * x, 2)}\ \text{M}$$
        takeaway: The direction of the shift sets the signs in an ICE table, and the expression for K stays as written.
      - id: combine-two-equilibria
        title: A constant from two other reactions
        skill: 3
        kind: chain
        prompt: |
          These reactions have the equilibrium constants $K_1$ and $K_2$, in that order.
          $$\ce{S(s) + O2(g) <=> SO2(g)}$$
          $$\ce{2S(s) + 3O2(g) <=> 2SO3(g)}$$
          What is the constant for this reaction at the same temperature?
          $$\ce{2SO2(g) + O2(g) <=> 2SO3(g)}$$
        choice:
          right: $K_2/K_1^2$
          wrong:
            - text: $K_2/(2K_1)$
              why: Doubling an equation squares its constant. It does not double it.
            - text: $K_2 - 2K_1$
              why: That is how enthalpy changes combine. Equilibrium constants multiply.
            - text: $K_1^2\,K_2$
              why: That leaves SO₂ as a product. Its equation has to be reversed, which inverts the constant.
        steps:
          - title: Put the sulfur dioxide where the target has it
            text: |
              The target uses 2 SO₂, so reverse the SO₂ equation and double it.
              $$\ce{2SO2 <=> 2S + 2O2}$$
              Its constant becomes $1/K_1^2$.
          - title: Add the equation that makes the product
            text: |
              The SO₃ equation is right as it stands. In the sum, 2 S cancels, and 2 of the 3 O₂ cancel to leave the one in the target.
          - title: Combine the constants
            text: |
              Adding equations multiplies their expressions.
              $$K = \frac{1}{K_1^2} \times K_2$$
        takeaway: Arrange the equations as for Hess's law, but multiply the constants where you would add enthalpies.
      - id: small-k-decomposition
        title: A gas that barely decomposes
        skill: 4
        kind: chain
        variants:
          - {K: 4.0e-9, c: 0.50}
          - {K: 2.0e-7, c: 0.40}
          - {K: 8.0e-8, c: 2.0}
        let:
          x: cbrt(K * c^2 / 4)
        prompt: |
          $$\ce{2H2S(g) <=> 2H2(g) + S2(g)}$$
          At a certain temperature, $K_c = @{sci(K, 2)}$. A rigid vessel initially holds only H₂S, at @{c} M. What is [H₂] at equilibrium?
        choice:
          show: '@{sci(it, 2)} M'
          right: {value: 2 * x}
          wrong:
            - value: x
              why: That is $x$, the concentration of S₂. Twice as much H₂ forms.
            - value: 2 * cbrt(K * c^2 / 2)
              why: That writes $(2x)^2$ as $2x^2$. The 2 is squared too.
            - value: sqrt(K * c)
              why: That uses $K = x^2/c$, which fits only a reaction whose coefficients are all 1.
        verify: near(root(f(h) = h^3 / 2 / (c - h)^2 / K - 1, 0, 0.05), answer, 0.01)
        steps:
          - title: Write the equilibrium concentrations
            text: |
              If S₂ reaches $x$, then H₂ reaches $2x$ and H₂S falls by $2x$.
              $$K_c = \frac{(2x)^2 x}{(@{c} - 2x)^2}$$
          - title: Use the small size of the constant
            text: |
              Very little H₂S reacts, so the denominator is close to $(@{c})^2$.
              $$4x^3 = (@{sci(K, 2)})(@{c})^2$$
          - title: Solve, then find the hydrogen
            text: |
              Divide by 4 and take the cube root.
              $$\begin{aligned} x &= \sqrt[3]{@{sci(K * c^2 / 4, 2)}} \\ &\approx @{sci(x, 3)}\ \text{M} \end{aligned}$$
              So $[\text{H}_2] = 2x \approx @{sci(2 * x, 2)}$ M.
          - title: Check the approximation
            text: |
              The H₂S lost is about @{sig(200 * x / c, 1)}% of the starting amount, so it was safe to ignore.
        takeaway: With a tiny K, drop x where it is subtracted, but keep every coefficient and power.
      - id: trace-left-with-large-k
        title: What remains when K is very large
        skill: 4
        kind: chain
        variants:
          - {a: 0.10, b: 0.50}
          - {a: 0.20, b: 0.60}
          - {a: 0.15, b: 0.90}
        let:
          L: b - 2 * a
          y: a / (1.7e7 * L^2)
        prompt: |
          $$\ce{Ag+ + 2NH3 <=> Ag(NH3)2+}$$
          For this reaction in water, $K_c = 1.7 \times 10^7$. Just after mixing and before any reaction, a solution is @{a} M in Ag⁺ and @{b} M in NH₃. What is [Ag⁺] at equilibrium?
        choice:
          show: '@{sci(it, 2)} M'
          right: {value: y}
          wrong:
            - value: a / (1.7e7 * b^2)
              why: That keeps NH₃ at @{b} M, but much of it is now bound to silver.
            - value: a / (1.7e7 * (b - a)^2)
              why: That uses one NH₃ for each Ag⁺. Each takes two.
            - value: a / (1.7e7 * L)
              why: That has the right amount of NH₃ left but does not square it.
        verify: near((a - answer) / (answer * (b - 2 * (a - answer))^2), 1.7e7, 0.001)
        steps:
          - title: Let the reaction go to completion
            text: |
              The constant is huge, so nearly all of the limiting Ag⁺ reacts. That makes @{a} M of the complex ion and leaves NH₃ at
              $$@{b} - 2(@{a}) = @{fix(L, 2)}\ \text{M}$$
          - title: Allow a trace to come back
            text: |
              A tiny concentration $y$ of Ag⁺ must remain. It is too small to alter the other two.
              $$1.7 \times 10^7 = \frac{@{a}}{y\,(@{fix(L, 2)})^2}$$
          - title: Solve for the trace
            text: |
              Exchange $y$ with the constant.
              $$\begin{aligned} y &= \frac{@{a}}{(1.7 \times 10^7)(@{fix(L, 2)})^2} \\ &\approx @{sci(y, 2)}\ \text{M} \end{aligned}$$
              That is far below @{a} M, as assumed.
        takeaway: With a huge K, do the stoichiometry first and use K only for the reactant that nearly vanishes.
  - id: shifts-and-solubility
    title: Shifts and Solubility
    cards:
      - title: Compare Q with K
        text: |
          The **reaction quotient**, $Q$, is the expression for $K$ filled in with the present amounts. If $Q < K$, the reaction runs forward. If $Q > K$, it runs in reverse.

          That explains **Le Chatelier's principle**, by which a system partly offsets a disturbance. Adding a reactant lowers $Q$, so products form. Compressing gases favors the side with fewer gas molecules, and diluting a solution favors the side with more dissolved particles.
      - title: Only temperature changes K
        text: |
          Heating favors the **endothermic** direction. So $K$ rises with temperature for an endothermic reaction, and falls for an exothermic one.

          Other disturbances change only $Q$, and some do not even do that. A catalyst, more of a solid, or an unreactive gas added at constant volume leaves every concentration as it was, and causes no shift.
      - title: The solubility product
        text: |
          $K_{sp}$ is the equilibrium constant for dissolving. If $s$ mol/L of a salt MX dissolves in water, $K_{sp} = s^2$. For MX₂ or M₂X, $K_{sp} = s(2s)^2 = 4s^3$. A solid precipitates when $Q$ exceeds $K_{sp}$.

          A **common ion** lowers solubility. AgBr, with $K_{sp} = 5 \times 10^{-13}$, has $s = 7 \times 10^{-7}$ M in water. In 0.1 M NaBr, the bromide stays near 0.1 M, so
          $$s = \frac{5 \times 10^{-13}}{0.1} = 5 \times 10^{-12}\ \text{M}$$
    problems:
      - id: rank-molar-solubility
        title: Ranking salts by solubility
        skill: 6
        kind: chain
        prompt: |
          Order these salts by molar solubility in pure water, **lowest** first. Ignore any reaction of the ions with water.

          | Salt | $K_{sp}$ |
          |---|---|
          | AgCl | $1.8 \times 10^{-10}$ |
          | Ag₂CrO₄ | $1.1 \times 10^{-12}$ |
          | CaF₂ | $3.9 \times 10^{-11}$ |
          | SrSO₄ | $3.4 \times 10^{-7}$ |
        order:
          - text: AgCl
            why: It gives only two ions, so its solubility is the square root of its constant, about $1.3 \times 10^{-5}$ M.
          - text: Ag₂CrO₄
            why: It has the smallest constant, but that is a product of three concentrations, and it is five times as soluble as AgCl.
          - text: CaF₂
            why: It gives three ions, like Ag₂CrO₄, and has the larger constant of the two.
          - text: SrSO₄
            why: Its solubility of $5.8 \times 10^{-4}$ M is nearly three times that of CaF₂.
        verify: sqrt(1.8e-10) < cbrt(1.1e-12 / 4) and cbrt(3.9e-11 / 4) < sqrt(3.4e-7)
        steps:
          - title: Group the salts by how many ions they give
            text: |
              AgCl and SrSO₄ give two ions, so $K_{sp} = s^2$. Ag₂CrO₄ and CaF₂ give three, so $K_{sp} = 4s^3$. Constants can be compared directly only within a group.
          - title: Solve for each solubility
            text: |
              Take $\sqrt{K_{sp}}$ for two ions and $\sqrt[3]{K_{sp}/4}$ for three.

              | Salt | $s$ (M) |
              |---|---|
              | AgCl | $1.3 \times 10^{-5}$ |
              | Ag₂CrO₄ | $6.5 \times 10^{-5}$ |
              | CaF₂ | $2.1 \times 10^{-4}$ |
              | SrSO₄ | $5.8 \times 10^{-4}$ |
          - title: Compare with the order of the constants
            text: |
              AgCl is the least soluble, although two of the salts have smaller constants. Multiplying three small concentrations gives a smaller product than multiplying two.
        takeaway: Ksp ranks solubilities directly only among salts that give the same number of ions.
      - id: raise-the-hydrogen-yield
        title: Getting more product at equilibrium
        skill: 5
        kind: chain
        prompt: |
          $$\begin{gathered} \ce{C(s) + H2O(g)} \\ \ce{<=> CO(g) + H2(g)} \end{gathered}$$
          For this reaction, $K_p$ is 0.04 at 800 K and 2.6 at 1,000 K. Which statement about an equilibrium mixture is correct?
        choice:
          right: The reaction is endothermic, and a larger volume gives more H₂
          wrong:
            - text: The reaction is exothermic, and a larger volume gives more H₂
              why: Heating an exothermic reaction would lower its constant, but this one rises.
            - text: The reaction is endothermic, and adding carbon gives more H₂
              why: Solid carbon is not in the expression for $Q$, so more of it causes no shift.
            - text: The reaction is endothermic, and volume has no effect on the H₂
              why: There are two moles on each side only if the solid is counted. The gases go from one mole to two.
        steps:
          - title: Read the sign of the enthalpy change from the constants
            text: |
              Heating raises $K_p$, so it favors the products. The direction that heating favors is the endothermic one.
          - title: Write the quotient
            text: |
              Carbon is a solid and is left out.
              $$Q = \frac{P_\text{CO}\,P_{\text{H}_2}}{P_{\text{H}_2\text{O}}}$$
          - title: Test a change of volume
            text: |
              Doubling the volume halves all three pressures. With two on top and one below, $Q$ drops to half of $K_p$, and more moles of H₂ form.
        takeaway: The trend of K with temperature gives the sign of ΔH, and only gases count in a change of volume.
      - id: dilute-the-complex
        title: Diluting an equilibrium mixture
        skill: 5
        kind: chain
        variants:
          - {V: 20.0}
          - {V: 30.0}
          - {V: 50.0}
        let:
          k: V / 10
        prompt: |
          $$\ce{Fe^3+ + SCN- <=> FeSCN^2+}$$
          A 10.0 mL sample of this aqueous system at equilibrium is diluted with water to @{V} mL at constant temperature. What is $Q$ just after the dilution, and what then happens to the number of moles of FeSCN²⁺?
        choice:
          right:
            value: '[k, -1]'
            text: '$Q = @{k}K$, and it decreases'
          wrong:
            - value: '[k, 1]'
              text: '$Q = @{k}K$, and it increases'
              why: A quotient above $K$ means too much product, so the net reaction runs in reverse.
            - value: '[1 / k, 1]'
              text: '$Q = K/@{k}$, and it increases'
              why: That dilutes only the product. Both reactants in the denominator are diluted too.
            - value: '[1, 0]'
              text: '$Q = K$, and it stays the same'
              why: All three species are diluted alike, but one factor on top cannot cancel two below.
        verify: 'c = [0.01, 0.002, 0.003] * 10 / V; r = c[3] / (c[1] * c[2]) / 150; near(answer[1], r) and answer[2] == sign(1 - r)'
        steps:
          - title: Find what happens to each concentration
            text: |
              The volume grows by a factor of $@{V}/10.0 = @{k}$, so each concentration is divided by @{k}.
          - title: Put the factors into the quotient
            text: |
              There is one species on top and two below.
              $$Q = K \times \frac{1/@{k}}{(1/@{k})(1/@{k})} = @{k}K$$
          - title: Find the shift that restores equilibrium
            text: |
              The quotient is too large, so some FeSCN²⁺ breaks up. Dilution has favored the side with more dissolved particles.
        takeaway: Dilution shifts an equilibrium toward the side with more dissolved particles.
      - id: will-it-precipitate
        title: Predicting a precipitate after mixing
        skill: 6
        kind: chain
        variants:
          - {a: 0.020, b: 0.040}
          - {a: 0.060, b: 0.10}
          - {a: 0.010, b: 0.060}
        let:
          Q: a / 2 * (b / 2)^2
        prompt: |
          Equal volumes of @{a} M Pb(NO₃)₂ and @{b} M NaCl are mixed. For PbCl₂, $K_{sp} = 1.7 \times 10^{-5}$. What is the ion product $Q$ just after mixing, and does it predict a precipitate?
        choice:
          show: '$Q = @{sci(it[1], 2)}$, so @{it[2] > 0 ? "a solid forms" : "no solid forms"}'
          right: {value: '[Q, sign(Q - 1.7e-5)]'}
          wrong:
            - value: '[Q, -sign(Q - 1.7e-5)]'
              why: The quotient is right, but the test is backward. A solid forms only when $Q$ exceeds $K_{sp}$.
            - value: '[a * b^2, 1]'
              why: That uses the concentrations before mixing. Each solution dilutes the other.
            - value: '[a * b / 4, 1]'
              why: That does not square [Cl⁻], although PbCl₂ has two chloride ions.
        verify: 'pb = a * 0.05 / 0.1; cl = b * 0.05 / 0.1; near(answer[1], pb * cl * cl) and answer[2] == sign(cl - sqrt(1.7e-5 / pb))'
        steps:
          - title: Allow for the dilution
            text: |
              The volume doubles, so [Pb²⁺] becomes @{sig(a / 2, 2)} M and [Cl⁻] becomes @{sig(b / 2, 2)} M.
          - title: Evaluate the ion product
            text: |
              It has the form of $K_{sp}$, with the chloride squared.
              $$\begin{aligned} Q &= (@{sig(a / 2, 2)})(@{sig(b / 2, 2)})^2 \\ &= @{sci(Q, 2)} \end{aligned}$$
          - title: Compare it with the solubility product
            text: |
              That is @{Q > 1.7e-5 ? "above" : "below"} $1.7 \times 10^{-5}$, so @{Q > 1.7e-5 ? "PbCl₂ precipitates until the solution is just saturated" : "the solution is unsaturated and all the ions stay dissolved"}.
        takeaway: Dilute first, then compare the ion product with Ksp.
      - id: common-ion-solubility
        title: Solubility in a solution that shares an ion
        skill: 6
        kind: chain
        variants:
          - {salt: CaF₂, s: 2.0e-4, c: 0.10}
          - {salt: SrF₂, s: 1.0e-3, c: 0.20}
          - {salt: PbF₂, s: 2.0e-3, c: 0.10}
        let:
          K: 4 * s^3
        prompt: |
          The molar solubility of @{salt} in pure water is @{sci(s, 2)} M. What is its molar solubility in @{c} M NaF at the same temperature? Assume that the ions take part in no other reactions.
        choice:
          show: '@{sci(it, 2)} M'
          right: {value: K / c^2}
          wrong:
            - value: K / (2 * c)^2
              why: That is four times too small. It comes from doubling the fluoride that NaF supplies, or from dropping the 4 in $4s^3$.
            - value: K / c
              why: That divides by [F⁻] once. It is squared in the solubility product.
            - value: s
              why: It is $K_{sp}$ that stays the same. With more fluoride present, less of the salt can dissolve.
        verify: near(answer * (c + 2 * answer)^2 / (s * (2 * s)^2), 1, 0.001)
        steps:
          - title: Get the solubility product from the pure-water data
            text: |
              Dissolving $s$ mol/L gives $s$ of the cation and $2s$ of F⁻, so $K_{sp} = s(2s)^2 = 4s^3$.
              $$\begin{aligned} K_{sp} &= 4(@{sci(s, 2)})^3 \\ &= @{sci(K, 2)} \end{aligned}$$
          - title: Find the fluoride in the new solution
            text: |
              NaF supplies @{c} M. The little @{salt} that dissolves adds almost nothing to that.
          - title: Find how much cation can join it
            text: |
              Each formula unit that dissolves gives one cation, so that concentration is the new solubility.
              $$\frac{@{sci(K, 2)}}{(@{c})^2} = @{sci(K / c^2, 2)}\ \text{M}$$
        takeaway: A common ion changes the solubility, while Ksp stays the same.
      - id: pressure-after-compression
        title: Where the pressure settles after a compression
        skill: 5
        kind: chain
        prompt: |
          $$\ce{N2O4(g) <=> 2NO2(g)}$$
          In an equilibrium mixture, the partial pressure of NO₂ is 0.40 atm. The volume is suddenly halved, and the temperature is held constant. What is the partial pressure of NO₂ once equilibrium is restored?
        choice:
          right: Between 0.40 atm and 0.80 atm
          wrong:
            - text: Less than the original 0.40 atm
              why: The shift does use up NO₂, but it only partly offsets the doubling caused by the compression.
            - text: Equal to the original 0.40 atm
              why: The pressure of N₂O₄ has risen, so NO₂ at its old pressure would leave $Q$ below $K_p$.
            - text: Greater than or equal to 0.80 atm
              why: It is 0.80 atm for an instant, but then $Q$ exceeds $K_p$ and some NO₂ is consumed.
        steps:
          - title: Find the immediate effect of the compression
            text: |
              Both partial pressures double, so NO₂ jumps to $2 \times 0.40 = 0.80$ atm.
          - title: Find the direction of the shift
            text: |
              NO₂ is squared in the quotient, so $Q$ grows by $2^2/2 = 2$ times. The reaction runs in reverse, and NO₂ falls below 0.80 atm.
          - title: Set a limit on how far it falls
            text: |
              The constant has not changed.
              $$(P_{\text{NO}_2})^2 = K_p \, P_{\text{N}_2\text{O}_4}$$
              N₂O₄ ends above its original pressure, so NO₂ must end above 0.40 atm.
        takeaway: Q gives the direction of a shift, and the unchanged K sets a limit on how far it goes.
