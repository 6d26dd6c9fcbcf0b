skills:
  - Find the electron and hole concentrations in doped silicon
  - Get conductivity and drift current from mobility
  - Get a diffusion current from a concentration profile
  - Explain and calculate a junction's built-in voltage
  - Follow depletion width and capacitance as the bias changes
  - Link a junction's current and voltage with the diode equation
lessons:
  - id: carriers-and-drift
    title: Doping and Drift
    cards:
      - title: Two rules fix both carriers
        text: |
          Pure silicon has equal concentrations $n_i$ of electrons and holes. **Donors** such as phosphorus add electrons, and **acceptors** such as boron add holes. With every dopant ionized, charge neutrality and equilibrium require
          $$n - p = N_D - N_A$$
          $$np = n_i^2$$
          Usually the net doping dwarfs $n_i$, so the majority concentration simply equals it. With $10^{17}$ donors per cm³ and $n_i = 10^{10}$ cm⁻³, there are only 1000 holes per cm³.

          Heat raises $n_i$ steeply. Once it nears the doping, solve the two rules together.
      - title: A field makes carriers drift
        text: |
          In a field $E$, carriers drift at a speed $\mu E$, where $\mu$ is their **mobility**. Electrons and holes move opposite ways with opposite charges, so their currents add. The current density is $J = \sigma E$, with conductivity
          $$\sigma = q(n\mu_n + p\mu_p)$$
          Here $q = 1.60\times10^{-19}$ C. A bar of length $L$ and cross section $A$ has $R = L/(\sigma A)$. Work in centimeters throughout, and note that 1 μm is $10^{-4}$ cm.
        figures:
          - alt: In a bar with the field pointing right, a hole drifts right and an electron drifts left.
            diagram: |
              rect 0,0 9,2.6 gray
              arrow 3,3.3 6,3.3 "E" orange tip
              arrow 3,1.8 5,1.8 red
              point 3,1.8 "hole" red left
              arrow 6,0.8 3,0.8 blue
              point 6,0.8 "electron" blue right
              height 120
      - title: From doping to conductivity
        text: |
          Silicon has $5\times10^{15}$ donors per cm³, and its electron mobility is 1250 cm²/(V·s). Holes are so scarce that their term can be dropped. The mobile charge $qn$ is 0.0008 C/cm³, so
          $$\sigma = 0.0008 \times 1250 = 1\ \text{S/cm}$$
          A bar 1 cm long with a cross section of 0.01 cm² then has a resistance of 100 Ω.
    problems:
      - id: compensated-minority
        title: Minority carriers with two dopants
        skill: 1
        variants:
          - {D: 7, A: 2}
          - {D: 2, A: 6}
          - {D: 8, A: 6}
        let:
          N: abs(D - A)
          s: sign(D - A)
        prompt: |
          Silicon holds $@{D}\times10^{15}$ phosphorus atoms and $@{A}\times10^{15}$ boron atoms per cm³, all ionized. With $n_i = 1.0\times10^{10}$ cm⁻³, what are its **minority** carriers, and their equilibrium concentration?
        choice:
          show: '@{it > 0 ? "Holes" : "Electrons"}, $@{sci(abs(it), 2)}$ cm⁻³'
          right: {value: s * 1e5 / N}
          wrong:
            - value: -s * 1e5 / N
              why: That swaps the dopants' roles. Phosphorus gives electrons and boron gives holes, and the scarcer carrier is wanted.
            - value: s * 1e5 / (D + A)
              why: That adds the two dopings. Acceptors capture the donors' electrons, so they subtract.
            - value: s * 1e5 / max(D, A)
              why: That ignores the weaker doping, which cancels part of the stronger one.
        verify: 'other = 1e20 / abs(answer); near(answer > 0 ? other - answer : -answer - other, (D - A) * 1e15)'
        steps:
          - title: Let the two dopants offset each other
            text: |
              Phosphorus is a donor and boron is an acceptor. The @{s > 0 ? "donors" : "acceptors"} win by $@{N}\times10^{15}$ cm⁻³, so the silicon is @{s > 0 ? "n" : "p"}-type.
          - title: Find the majority concentration
            text: |
              The net doping is far above $n_i$, so thermal pairs add almost nothing. There are $@{N}\times10^{15}$ @{s > 0 ? "electrons" : "holes"} per cm³.
          - title: Use the fixed product of the two carriers
            text: |
              In equilibrium $np = n_i^2$, so the @{s > 0 ? "holes" : "electrons"} in each cm³ number
              $$\frac{10^{20}}{@{N}\times10^{15}} = @{sci(1e5 / N, 2)}$$
        takeaway: The difference of the dopings sets the majority carriers, and the fixed product then sets the minority.
      - id: diffused-resistor
        title: Resistance of a doped strip
        skill: 2
        variants:
          - {N: 2, mu: 1100, L: 60, W: 10, t: 2}
          - {N: 5, mu: 950, L: 120, W: 8, t: 3}
          - {N: 8, mu: 850, L: 40, W: 5, t: 4}
        let:
          s: 0.0016 * N * mu
          R: 10 * L / (s * W * t)
        prompt: |
          A resistor on a chip is a strip of silicon @{t} μm thick, shown from above. It has $@{N}\times10^{16}$ ionized donors per cm³, and $\mu_n = @{mu}$ cm²/(V·s). What is its resistance between the end contacts? Use $q = 1.60\times10^{-19}$ C.
        figures:
          - alt: A strip is @{L} micrometers long between its end contacts and @{W} micrometers wide.
            diagram: |
              rect 0,0 8,1.4 "n-type" fill blue
              line 0,0 0,1.4 thick
              line 8,0 8,1.4 thick
              dim 0,0 8,0 "@{L} μm" below
              dim 8,0 8,1.4 "@{W} μm" right
        number:
          answer: R
          decimals: 2
          unit: kΩ
          slips:
            - value: R * s^2
              why: That multiplies by the conductivity. A better conductor has less resistance, so divide by it.
            - value: R * t
              why: That counts length over width for a layer 1 μm thick. This strip is @{t} μm thick.
        verify: drift = mu / (L * 1e-4); near(1.6e-19 * N * 1e16 * drift * W * t * 1e-8 * answer * 1000, 1)
        steps:
          - title: Find how well the material conducts
            text: |
              Each donor gives one electron, and holes are negligible. The mobile charge $qn$ is @{0.0016 * N} C/cm³.
              $$\sigma = @{0.0016 * N} \times @{mu} = @{s}\ \text{S/cm}$$
          - title: Put the shape in centimeters
            text: |
              The length is @{L / 1e4} cm. The current crosses width times thickness, @{W * t} μm², which is $@{sci(W * t * 1e-8, 2)}$ cm².
          - title: Combine material and shape
            text: |
              Resistance is $L/(\sigma A)$.
              $$\frac{@{L / 1e4}}{@{s}(@{sci(W * t * 1e-8, 2)})} \approx @{fix(1000 * R, 0)}\ \Omega$$
              That is @{fix(R, 2)} kΩ.
        takeaway: Mobility and doping are quoted in centimeters, so convert a chip's micrometers before using them.
      - id: rank-conductivity
        title: Ranking four silicon samples
        skill: 2
        kind: chain
        prompt: |
          Order these samples by conductivity, lowest first. Dopings are in units of $10^{15}$ cm⁻³, far above $n_i$, and all dopants are ionized. Take $\mu_n = 1200$ and $\mu_p = 400$ cm²/(V·s) in every sample.

          | Sample | Donors | Acceptors |
          |---|---|---|
          | P | 3 | 0 |
          | Q | 0 | 5 |
          | R | 6 | 6 |
          | S | 7 | 5 |
        order:
          - text: Sample R
            why: Its dopants cancel exactly, leaving only the tiny intrinsic concentrations.
          - text: Sample Q
            why: It has the most carriers, but they are holes, with a third of the mobility.
          - text: Sample S
            why: Its 2 net units of electrons conduct like 6 units of holes.
          - text: Sample P
            why: Its 3 units of electrons are the most of any sample.
        verify: 'g(d, a) = 1200 * max(d - a, 0) + 400 * max(a - d, 0); g(6, 6) < g(0, 5) and g(0, 5) < g(7, 5) and g(7, 5) < g(3, 0)'
        steps:
          - title: Find the free carriers in each sample
            text: |
              Only the net doping supplies carriers. P has 3 units of electrons and S has 2. Q has 5 units of holes, and R has almost nothing.
          - title: Weight each by its mobility
            text: |
              Conductivity is proportional to concentration times mobility. For Q, S and P in turn,
              $$5 \times 400 = 2000$$
              $$2 \times 1200 = 2400$$
              $$3 \times 1200 = 3600$$
          - title: Place the fully compensated sample
            text: |
              R has $n = p = n_i$, like pure silicon, so it falls far below the other three despite its many dopant atoms.
        takeaway: Conductivity follows net doping times mobility, not the total number of dopant atoms.
      - id: minority-from-test-bar
        title: Carriers from a current measurement
        skill: 2
        kind: chain
        variants:
          - {V: 5.0, I: 16, L: 1.0, A: 1.0, mu: 400}
          - {V: 2.0, I: 11.2, L: 0.50, A: 2.0, mu: 440}
          - {V: 3.0, I: 32, L: 2.0, A: 4.0, mu: 420}
        let:
          J: I / A / 10
          s: J * L / V
          p: s / (1.6e-19 * mu)
        prompt: |
          A p-type silicon bar is @{L} cm long, with a cross section of @{A} mm². It carries @{I} mA with @{V} V between its ends. What is its concentration of free **electrons**? Use $\mu_p = @{mu}$ and $\mu_n = 1200$ cm²/(V·s), $n_i = 1.0\times10^{10}$ cm⁻³ and $q = 1.60\times10^{-19}$ C.
        choice:
          show: '$@{sci(it, 2)}$ cm⁻³'
          right: {value: 1e20 / p}
          wrong:
            - value: p
              why: That is the concentration of holes, the majority carriers.
            - value: p * mu / 1200
              why: That has electrons carry the measured current. In p-type silicon, holes carry nearly all of it.
            - value: 1e20 / p * 1200 / mu
              why: That finds the majority concentration with the electron mobility. The majority carriers are holes.
        verify: near(1.6e-19 * (answer * 1200 + 1e20 / answer * mu) * V / L * A / 100, I / 1000) and answer < 1e20 / answer
        steps:
          - title: Get the conductivity from the measurement
            text: |
              The area is @{A / 100} cm², so the current density is @{J} A/cm². The field is @{V / L} V/cm.
              $$\sigma = \frac{@{J}}{@{V / L}} \approx @{sig(s, 3)}\ \text{S/cm}$$
          - title: Credit it to the majority carriers
            text: |
              The bar is p-type, so $\sigma \approx qp\mu_p$.
              $$\begin{aligned} p &= \frac{@{sig(s, 3)}}{(1.60\times10^{-19})(@{mu})} \\ &\approx @{sci(p, 3)}\ \text{cm}^{-3} \end{aligned}$$
          - title: Infer the minority carriers
            text: |
              They are too few to show in the current, but $np = n_i^2$ fixes their number per cm³.
              $$n = \frac{10^{20}}{@{sci(p, 3)}} \approx @{sci(1e20 / p, 2)}$$
        takeaway: A resistance measurement counts the majority carriers, and the minority follow from the fixed product.
      - id: hot-silicon
        title: Electrons in hot, lightly doped silicon
        skill: 1
        kind: chain
        variants:
          - {D: 3.0, ni: 2.0}
          - {D: 5.0, ni: 4.0}
          - {D: 2.0, ni: 3.0}
        let:
          n: D / 2 + sqrt(D^2 / 4 + ni^2)
        prompt: |
          A sensor's silicon has $@{D}\times10^{14}$ ionized donors per cm³ and no acceptors. At room temperature, $n_i$ is negligible beside this. Deep in a well, heat raises $n_i$ to $@{ni}\times10^{14}$ cm⁻³. By what factor has the electron concentration grown?
        number:
          answer: n / D
          decimals: 2
          slips:
            - value: (D + ni) / D
              why: That adds $n_i$ to the doping. The donors' electrons speed up recombination, so fewer pairs survive than in pure silicon.
            - value: '1'
              why: That keeps $n = N_D$, which holds only while the doping is far above $n_i$.
            - value: 1 + ni^2 / D^2
              why: That takes the holes as $n_i^2/N_D$. The divisor must be the new, larger electron concentration.
        verify: near(answer * D - ni^2 / (answer * D), D)
        steps:
          - title: Keep the holes in the charge balance
            text: |
              With $n_i$ this large, holes cannot be ignored. In units of $10^{14}$ cm⁻³, neutrality gives $p = n - @{D}$.
          - title: Put that into the fixed product
            text: |
              Equilibrium still requires $np = n_i^2$.
              $$n^2 - @{D}n - @{ni^2} = 0$$
          - title: Take the positive root
            text: |
              A concentration cannot be negative.
              $$n = \frac{@{D} + \sqrt{@{D^2} + @{4 * ni^2}}}{2} \approx @{fix(n, 3)}$$
          - title: Compare with room temperature
            text: |
              There the electrons just matched the donors.
              $$\frac{@{fix(n, 3)}}{@{D}} \approx @{fix(n / D, 2)}$$
        takeaway: When the intrinsic concentration nears the doping, solve neutrality and the fixed product together.
  - id: diffusion-and-junction
    title: Diffusion and the Junction
    cards:
      - title: Carriers spread down a slope
        text: |
          Random motion carries particles from where they are crowded to where they are scarce. This **diffusion** current follows the slope of the concentration, not its height:
          $$J_p = -qD_p\frac{dp}{dx}$$
          $$J_n = qD_n\frac{dn}{dx}$$
          Both carriers move downhill, but the electrons' conventional current points uphill.

          Diffusion and drift are linked by $D = \mu V_T$. The **thermal voltage** $V_T = kT/q$ is 25.9 mV at 300 K, so a mobility of 1000 cm²/(V·s) goes with $D = 25.9$ cm²/s.
      - title: Diffusion builds its own barrier
        text: |
          Where p-type meets n-type, majority carriers diffuse across and recombine. They leave behind a **depletion region** of fixed ions, negative on the p side and positive on the n side.

          The field of those ions pushes carriers back. In equilibrium, each carrier's drift current cancels its diffusion current at every point. The same balance sets up a field wherever the doping is uneven, even without a junction.
        figures:
          - alt: A p region and an n region are separated by a depletion region, negative on the p side and positive on the n side. Its field points from n to p.
            diagram: |
              rect 0,0 3,2 "p"
              rect 3,0 4.5,2 "−" fill blue
              rect 4.5,0 6,2 "+" fill red
              rect 6,0 9,2 "n"
              arrow 5.8,2.6 3.2,2.6 "E" orange mid above
              height 120
      - title: The built-in voltage
        text: |
          The barrier must be just high enough to hold back the difference in concentration across the junction:
          $$V_0 = V_T\ln\left(\frac{N_AN_D}{n_i^2}\right)$$
          With both dopings at $10^{16}$ cm⁻³ and $n_i = 10^{10}$ cm⁻³,
          $$V_0 = 0.0259\ln(10^{12}) \approx 0.716\ \text{V}$$
          Ten times the doping on one side adds only 60 mV. A voltmeter cannot read $V_0$, because the contact potentials at its probes cancel it.
    problems:
      - id: junction-forms
        title: How a junction reaches equilibrium
        skill: 4
        kind: recall
        prompt: |
          Imagine neutral p-type and n-type silicon brought into perfect contact. Order the links in the chain so that each is caused by the one before.
        order:
          - text: Majority carriers diffuse across the boundary
            why: The difference in concentration drives this, with no field needed.
          - text: Fixed dopant ions are left uncovered
            why: The ions were neutralized by the carriers that have now left.
          - text: A field grows from the n side to the p side
            why: It runs from the uncovered positive donors to the uncovered negative acceptors.
          - text: Drift grows until it cancels diffusion
            why: Drift needs the field, which keeps growing until no net current is left.
        steps:
          - title: Ask what can move carriers before any field exists
            text: |
              Both sides start neutral, so only diffusion acts. Holes spread into the n side and electrons into the p side, where they recombine.
          - title: Look at what stays behind
            text: |
              Dopant ions are locked in the crystal. The n side is left positive and the p side negative, and those charges make a field.
          - title: Find what ends the process
            text: |
              The field pushes holes back toward p and electrons back toward n. Charge stops building up when this drift equals the diffusion.
        takeaway: The built-in voltage is the barrier at which drift exactly cancels diffusion.
      - id: built-in-voltage
        title: Barrier of an abrupt junction
        skill: 4
        variants:
          - {A: 2, D: 5, k: 15}
          - {A: 8, D: 4, k: 16}
          - {A: 3, D: 2, k: 14}
        let:
          r: A * D * 10^(k - 3)
        prompt: |
          A silicon junction has $N_A = @{A}\times10^{17}$ cm⁻³ on its p side and $N_D = @{D}\times10^{@{k}}$ cm⁻³ on its n side. What is its built-in voltage? Use $n_i = 1.0\times10^{10}$ cm⁻³ and $V_T = 25.9$ mV.
        number:
          answer: 0.0259 * log(r)
          decimals: 3
          unit: V
          slips:
            - value: 0.0259 * log10(r)
              why: That uses the base-10 logarithm. The thermal voltage goes with the natural one.
            - value: 0.0259 * log(r * 1e10)
              why: That divides by $n_i$ in place of its square, and gives more than silicon's band gap allows.
            - value: 0.0259 * log(A * 1e7)
              why: That is only the p side's potential relative to pure silicon. The n side adds its own part.
        verify: near(D * 10^k * exp(-answer / 0.0259), 1e20 / (A * 1e17))
        steps:
          - title: Find one carrier's concentration on both sides
            text: |
              On the p side, the holes equal $N_A$. On the n side they are the minority, and each cm³ has
              $$\frac{10^{20}}{@{D}\times10^{@{k}}} = @{sci(10^(20 - k) / D, 2)}$$
          - title: Find the ratio that the barrier must hold back
            text: |
              This ratio is the same as $N_AN_D/n_i^2$.
              $$\frac{@{A}\times10^{17}}{@{sci(10^(20 - k) / D, 2)}} = @{sci(r, 2)}$$
          - title: Convert the ratio to a voltage
            text: |
              Each $V_T$ of barrier supports a factor of $e$ in concentration.
              $$\begin{aligned} V_0 &= 0.0259\ln(@{sci(r, 2)}) \\ &\approx @{fix(0.0259 * log(r), 3)}\ \text{V} \end{aligned}$$
        takeaway: The built-in voltage is the thermal voltage times the logarithm of one carrier's concentration ratio.
      - id: linear-profile
        title: Current from a straight electron profile
        skill: 3
        variants:
          - {a: 8, b: 2, W: 4, D: 30}
          - {a: 1, b: 5, W: 2, D: 25}
          - {a: 7, b: 4, W: 3, D: 35}
        let:
          g: (b - a) / W
          J: 1.6 * D * g
        prompt: |
          The graph shows the electron concentration across a field-free layer, in units of $10^{15}$ cm⁻³. What is the electrons' conventional current density? Use $D_n = @{D}$ cm²/s and $q = 1.60\times10^{-19}$ C.
        figures:
          - alt: The concentration runs in a straight line from @{a} at x = 0 to @{b} at x = @{W} micrometers.
            plot: |
              x 0..4 "x (μm)" step=1
              y 0..8 "n" step=1
              line 0,@{a} @{W},@{b}
              point 0,@{a}
              point @{W},@{b}
        choice:
          show: '@{fix(abs(it), 0)} A/cm² to the @{it > 0 ? "right" : "left"}'
          right: {value: J}
          wrong:
            - value: -J
              why: That is the way that the electrons move. Their charge is negative, so the current is opposite.
            - value: J * max(a, b) / abs(a - b)
              why: That takes the slope as the highest concentration over the width, but the profile does not reach zero.
            - value: -J * max(a, b) / abs(a - b)
              why: That uses the highest concentration in place of the difference, and follows the electrons rather than the current.
        verify: near(ode(f(s, y) = answer / 1.6e-19 / D * 1e-4 / 1e15, 0, a, W), b)
        steps:
          - title: Find the slope of the profile
            text: |
              Diffusion depends on the change per centimeter, and 1 μm is $10^{-4}$ cm.
              $$\begin{aligned} \frac{dn}{dx} &= \frac{(@{b} - @{a})\times10^{15}}{@{W}\times10^{-4}} \\ &= @{sci(g * 1e19, 2)}\ \text{cm}^{-4} \end{aligned}$$
          - title: Find the size of the current
            text: |
              Multiply the size of the slope by $qD_n$, which is $@{sci(1.6e-19 * D, 2)}$ A·cm². In A/cm²,
              $$(@{sci(1.6e-19 * D, 2)})(@{sci(abs(g) * 1e19, 2)}) = @{abs(J)}$$
          - title: Decide its direction
            text: |
              The electrons spread toward the lower concentration, to the @{J > 0 ? "left" : "right"}. They are negative, so the current points to the @{J > 0 ? "right" : "left"}.
        takeaway: Electrons diffuse down their concentration slope, so their conventional current points up it.
      - id: injected-holes
        title: Current partway into a decaying profile
        skill: 3
        kind: chain
        variants:
          - {P: 5, L: 20, d: 10, mu: 450}
          - {P: 8, L: 10, d: 15, mu: 400}
          - {P: 3, L: 25, d: 20, mu: 420}
        let:
          D: mu * 0.0259
          J0: 160 * D * P / L
        prompt: |
          Holes are injected into field-free n-type silicon at $x = 0$. Their excess concentration is $p_0e^{-x/L}$, with $p_0 = @{P}\times10^{14}$ cm⁻³ and $L = @{L}$ μm. What is the hole current density at $x = @{d}$ μm? Use $\mu_p = @{mu}$ cm²/(V·s), $V_T = 25.9$ mV and $q = 1.60\times10^{-19}$ C.
        number:
          answer: J0 * exp(-d / L)
          decimals: 0
          unit: mA/cm²
          slips:
            - value: J0
              why: That is the current at $x = 0$. Some holes recombine before reaching @{d} μm.
            - value: J0 * L / d * (1 - exp(-d / L))
              why: That uses the average slope from 0 to @{d} μm. The current depends on the slope at the point itself.
        verify: near(answer / 1000, -1.6e-19 * mu * 0.0259 * 1e18 * slope(f(s) = P * exp(-s / L), d), 1e-4)
        steps:
          - title: Get the diffusion constant from the mobility
            text: |
              With no field, the current is all diffusion, and $D_p = \mu_pV_T$.
              $$@{mu} \times 0.0259 \approx @{fix(D, 2)}\ \text{cm}^2/\text{s}$$
          - title: Differentiate the profile
            text: |
              An exponential's slope is minus its local value over $L$. At $x/L = @{d / L}$, its size in cm⁻⁴ is
              $$\frac{@{P}\times10^{14}}{@{L / 1e4}}\,e^{-@{d / L}} \approx @{sci(P * 1e18 / L * exp(-d / L), 4)}$$
          - title: Turn the slope into a current
            text: |
              Holes flow down the slope, toward larger $x$. Multiply by $qD_p$.
              $$\begin{aligned} &(@{sci(1.6e-19 * D, 4)})(@{sci(P * 1e18 / L * exp(-d / L), 4)}) \\ &\approx @{fix(J0 * exp(-d / L) / 1000, 3)}\ \text{A/cm}^2 \end{aligned}$$
              That is @{fix(J0 * exp(-d / L), 0)} mA/cm².
        takeaway: In an exponential profile, the diffusion current fades with distance just as the excess carriers do.
      - id: graded-doping-field
        title: Field inside unevenly doped silicon
        skill: 3
        kind: chain
        variants:
          - {dopant: donor, s: 1, k: 100, W: 2.0}
          - {dopant: acceptor, s: -1, k: 50, W: 0.50}
          - {dopant: donor, s: 1, k: 20, W: 0.80}
        let:
          E: 259 * log(k) / W
        prompt: |
          Across a silicon layer @{W} μm thick, the @{dopant} concentration falls exponentially from left to right by a factor of @{k}. The majority carriers follow the doping, and no current flows. What is the electric field in the layer? Use $V_T = 25.9$ mV.
        choice:
          show: '@{commas(sig(abs(it), 3))} V/cm to the @{it > 0 ? "right" : "left"}'
          right: {value: s * E}
          wrong:
            - value: -s * E
              why: That field would push the majority carriers to the right, adding to their diffusion.
            - value: s * E / log(10)
              why: That uses the base-10 logarithm of the doping ratio in place of the natural one.
            - value: '0'
              text: Zero, as no current flows
              why: The uneven carriers would then diffuse. Zero current needs a field to cancel that diffusion.
        verify: near(ode(f(z, y) = -s * answer * 1e-4 / 0.0259 * y, 0, k, W), 1, 1e-3)
        steps:
          - title: Ask what holds the carriers in place
            text: |
              The @{s > 0 ? "electrons" : "holes"} tend to diffuse to the right, so a field must push them left. They are @{s > 0 ? "negative, so it points right" : "positive, so it points left"}.
          - title: Balance drift against diffusion
            text: |
              For a concentration $c$, the two currents have equal sizes when $\mu c|E| = D\,|dc/dx|$. Since $D = \mu V_T$,
              $$|E| = V_T\left|\frac{d(\ln c)}{dx}\right|$$
          - title: Use the shape of the profile
            text: |
              The logarithm of an exponential falls steadily, so the field is uniform. With the thickness in centimeters,
              $$\begin{aligned} |E| &= \frac{0.0259\ln(@{k})}{@{W}\times10^{-4}} \\ &\approx @{commas(sig(E, 3))}\ \text{V/cm} \end{aligned}$$
        takeaway: Uneven doping builds in a field whose drift current cancels the diffusion current.
  - id: biased-junction
    title: The Junction Under Bias
    cards:
      - title: Reverse bias widens the gap
        text: |
          A reverse voltage $V_R$ adds to the barrier and uncovers more ions. For an **abrupt** junction whose depletion width is $W_0$ at zero bias,
          $$W = W_0\sqrt{1 + \frac{V_R}{V_0}}$$
          A forward voltage counts as a negative $V_R$. The region acts as the gap of a capacitor, so the junction capacitance is proportional to $1/W$. A **varactor** uses this to tune a circuit.

          The two sides hold equal charges, $N_Ax_p = N_Dx_n$, so the region reaches farther into the lightly doped side.
      - title: Forward current is exponential
        text: |
          Lowering the barrier lets a diffusion current through:
          $$I = I_S\left(e^{V/(nV_T)} - 1\right)$$
          The ideality factor $n$ is usually between 1 and 2. In forward bias the final 1 is negligible, and comparing two points removes $I_S$:
          $$V_2 - V_1 = nV_T\ln\left(\frac{I_2}{I_1}\right)$$
          With $n = 1$, doubling the current takes 18 mV more, and each **decade** takes 60 mV. At high currents, the resistance of the silicon and leads adds an ordinary $IR$ drop.
        figures:
          - alt: On a logarithmic current axis, a diode's curve is a straight line that rises one decade in each 60 millivolts.
            plot: |
              x 540..720 "V (mV)" ticks=540,600,660,720
              y 0.01..10 "I (mA)" log
              axes height=130
              line 540,0.01 720,10
    problems:
      - id: capacitance-at-four-biases
        title: One junction at four biases
        skill: 5
        variants:
          - {C: 12}
          - {C: 36}
        prompt: |
          An abrupt junction has a built-in voltage of 0.8 V and a depletion capacitance of @{C} pF at zero bias. Match each bias to its depletion capacitance.
        match:
          - left: 0.35 V forward
            right: '@{C / 0.75} pF'
            why: The barrier falls to 9/16 of its value, so the width falls to three quarters.
          - left: 1.0 V reverse
            right: '@{C / 1.5} pF'
            why: The barrier is 2.25 times as high, so the region is 1.5 times as wide.
          - left: 2.4 V reverse
            right: '@{C / 2} pF'
            why: Four times the barrier doubles the width.
          - left: 6.4 V reverse
            right: '@{C / 3} pF'
            why: Nine times the barrier triples the width.
        verify: 'c(u) = slope(Q(w) = 2 * C * sqrt(0.8 * (0.8 + w)), u); near(c(-0.35), C / 0.75, 1e-4) and near(c(1), C / 1.5, 1e-4) and near(c(2.4), C / 2, 1e-4) and near(c(6.4), C / 3, 1e-4)'
        steps:
          - title: Find the total barrier in each case
            text: |
              Forward bias subtracts from the built-in 0.8 V, and reverse bias adds to it. The totals are 0.45, 1.8, 3.2 and 7.2 V.
          - title: Scale the depletion width
            text: |
              It follows the square root of the barrier. For the forward bias,
              $$\sqrt{\frac{0.45}{0.8}} = 0.75$$
              The reverse biases give 1.5, 2 and 3 in the same way.
          - title: Treat the region as a capacitor's gap
            text: |
              A wider gap has less capacitance, so divide @{C} pF by each factor: @{C / 0.75}, @{C / 1.5}, @{C / 2} and @{C / 3} pF.
        takeaway: An abrupt junction's capacitance falls as the square root of the built-in voltage plus the reverse bias.
      - id: voltage-at-new-current
        title: Diode voltage at another current
        skill: 6
        variants:
          - {V: 650, I: 2.0, J: 50, n: 1.5}
          - {V: 700, I: 10, J: 0.20, n: 1.2}
          - {V: 580, I: 0.50, J: 8.0, n: 1.8}
        let:
          d: n * 25.9 * log(J / I)
        prompt: |
          A diode with an ideality factor of @{n} drops @{V} mV at @{I} mA. What does it drop at @{J} mA and the same temperature? Use $V_T = 25.9$ mV, and ignore series resistance.
        number:
          answer: V + d
          decimals: 0
          unit: mV
          slips:
            - value: V + d / n
              why: That leaves out the ideality factor, which stretches every change in voltage by @{n}.
            - value: V + d / log(10)
              why: That uses the base-10 logarithm with $nV_T$, which belongs with the natural one.
            - value: V * J / I
              why: That treats the diode as a resistor. Its voltage follows the logarithm of the current.
        verify: Is = I / (exp(V / (n * 25.9)) - 1); near(Is * (exp(answer / (n * 25.9)) - 1), J, 1e-4)
        steps:
          - title: Remove the unknown saturation current
            text: |
              Dividing the diode equation at one point by that at the other cancels $I_S$.
              $$\frac{I_2}{I_1} = e^{\Delta V/(nV_T)}$$
          - title: Solve for the change in voltage
            text: |
              The current ratio is @{J / I}, and a natural logarithm undoes the exponential.
              $$\begin{aligned} \Delta V &= @{n} \times 25.9\ln(@{J / I}) \\ &\approx @{fix(d, 0)}\ \text{mV} \end{aligned}$$
          - title: Apply it to the known point
            text: |
              The current has @{J > I ? "risen" : "fallen"}, so the voltage does too, but by a far smaller factor.
              $$@{V} @{signed(round(d))} = @{V + round(d)}\ \text{mV}$$
        takeaway: Multiplying a diode's current by some factor adds a fixed amount to its voltage.
      - id: depletion-into-n-side
        title: How far the depletion region reaches
        skill: 5
        kind: chain
        variants:
          - {A: 4, D: 1, V0: 0.75, W: 0.35, V: 6.0}
          - {A: 2, D: 6, V0: 0.78, W: 0.26, V: 10}
          - {A: 5, D: 2, V0: 0.78, W: 0.27, V: 4.0}
        let:
          T: W * sqrt(1 + V / V0)
        prompt: |
          An abrupt junction has $N_A = @{sci(A * 1e16, 2)}$ cm⁻³ and $N_D = @{sci(D * 1e16, 2)}$ cm⁻³. At zero bias, its barrier is @{V0} V and its whole depletion region is @{W} μm wide. How far does the region reach into the **n side** at a reverse bias of @{V} V?
        figures:
          - alt: The depletion region extends x p into the p side and x n into the n side. It is not to scale.
            diagram: |
              rect 0,0 2.5,2 "p"
              rect 2.5,0 4.5,2 "−" fill blue
              rect 4.5,0 6.5,2 "+" fill red
              rect 6.5,0 9,2 "n"
              dim 2.5,0 4.5,0 "x_p" below
              dim 4.5,0 6.5,0 "x_n" below
              text 4.5,2 "Not to scale" above gray
              height 130
        number:
          answer: T * A / (A + D)
          decimals: 2
          unit: μm
          slips:
            - value: T * D / (A + D)
              why: That is the reach into the p side. The side with less doping needs more width to hold the same charge.
            - value: T
              why: That is the width of the whole region, on both sides.
            - value: W * (1 + V / V0) * A / (A + D)
              why: That scales the width with the barrier itself, in place of its square root.
        verify: 'drop(w) = integrate(f(s) = D * s, 0, w) + integrate(g(s) = A * s, 0, w * D / A); w0 = root(h(w) = w + w * D / A - W, 0, 1); near(drop(answer) / drop(w0), (V0 + V) / V0, 1e-4)'
        steps:
          - title: Widen the whole region for the bias
            text: |
              The barrier rises from @{V0} V to @{V0 + V} V, and the width follows its square root.
              $$W = @{W}\sqrt{\frac{@{V0 + V}}{@{V0}}} \approx @{fix(T, 3)}\ \mu\text{m}$$
          - title: Balance the charge on the two sides
            text: |
              Put $x_p = W - x_n$ into $N_Ax_p = N_Dx_n$ and collect the $x_n$ terms.
              $$x_n = W\,\frac{N_A}{N_A + N_D}$$
          - title: Take the n side's share
            text: |
              It is the more @{D < A ? "lightly" : "heavily"} doped side, so it gets @{D < A ? "more" : "less"} than half.
              $$@{fix(T, 3)} \times \frac{@{A}}{@{A + D}} \approx @{fix(T * A / (A + D), 2)}\ \mu\text{m}$$
        takeaway: Bias sets the total depletion width, and the two sides share it in inverse proportion to their doping.
      - id: varactor-tuning
        title: Retuning with a varactor
        skill: 5
        kind: chain
        variants:
          - {f: 90, g: 108, V: 2.0, V0: 0.70}
          - {f: 40, g: 60, V: 1.2, V0: 0.80}
          - {f: 100, g: 140, V: 3.0, V0: 0.75}
        let:
          r: g / f
          B: (V + V0) * r^4
        prompt: |
          An abrupt-junction varactor with a built-in voltage of @{V0} V is the only capacitance in an LC circuit. The circuit resonates at @{f} MHz with a reverse bias of @{V} V. What reverse bias tunes it to @{g} MHz?
        number:
          answer: B - V0
          decimals: 1
          unit: V
          slips:
            - value: (V + V0) * r^2 - V0
              why: That undoes only one square root. There is one in the resonant frequency and another in the junction's capacitance.
            - value: V * r^4
              why: That scales the applied bias alone. The capacitance depends on the bias plus the built-in voltage.
            - value: B
              why: That is the total barrier, of which the junction supplies @{V0} V itself.
        verify: 'res(u) = 1 / sqrt(1 / sqrt(1 + u / V0)); near(f * res(answer) / res(V), g)'
        steps:
          - title: Find how much the capacitance must fall
            text: |
              The resonant frequency goes as $1/\sqrt{C}$, so $C$ must shrink by a factor of
              $$\left(\frac{@{g}}{@{f}}\right)^2 = @{r^2}$$
          - title: Find the barrier that does this
            text: |
              The capacitance goes as $1/\sqrt{V_0 + V_R}$, so square again. The total barrier starts at @{V + V0} V.
              $$@{V + V0} \times @{r^2}^2 \approx @{fix(B, 2)}\ \text{V}$$
          - title: Remove the built-in part
            text: |
              The bias supply provides only the rest.
              $$V_R = @{fix(B, 2)} - @{V0} \approx @{fix(B - V0, 1)}\ \text{V}$$
        takeaway: With an abrupt varactor, frequency follows only the fourth root of the total barrier voltage.
      - id: hidden-series-resistance
        title: Resistance hidden in a diode
        skill: 6
        kind: chain
        variants:
          - {a: 480, b: 570, c: 870}
          - {a: 520, b: 590, c: 810}
          - {a: 450, b: 550, c: 800}
        let:
          d: b - a
          R: (c - b - 2 * d) / 100
        prompt: |
          A diode behaves as an exponential junction, of unknown ideality factor, in series with a small resistance. These readings are taken at one temperature. The resistance's drop is negligible at the two lower currents. What is the resistance?

          | Current | Voltage |
          |---|---|
          | 0.1 mA | @{a} mV |
          | 1 mA | @{b} mV |
          | 100 mA | @{c} mV |
        number:
          answer: R
          decimals: 1
          unit: Ω
          slips:
            - value: c / 100
              why: That gives the whole voltage to the resistance, but most of it is across the junction.
            - value: (c - b) / 99
              why: That holds the junction at its 1 mA voltage. It keeps rising with every decade of current.
            - value: (c - b - d) / 100
              why: That allows for one more decade. From 1 mA to 100 mA is two.
        verify: 'u = root(f(s) = exp((b - a) / s) - 10, 20, 60); near(exp((c - 100 * answer - b) / u), 100, 1e-3)'
        steps:
          - title: Measure the junction where it acts alone
            text: |
              The two low currents are a decade apart, so each decade costs the junction
              $$@{b} - @{a} = @{d}\ \text{mV}$$
          - title: Predict the junction's voltage at the high current
            text: |
              From 1 mA to 100 mA is two more decades.
              $$@{b} + 2 \times @{d} = @{b + 2 * d}\ \text{mV}$$
          - title: Give the excess to the resistance
            text: |
              The reading is higher than that by $IR$, and millivolts over milliamperes gives ohms.
              $$R = \frac{@{c} - @{b + 2 * d}}{100} = @{R}\ \Omega$$
        takeaway: Series resistance shows up as voltage beyond a diode's steady millivolts per decade.
