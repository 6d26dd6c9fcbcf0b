skills:
  - Find the pH of water, strong acids and strong bases
  - Find the pH and percent ionization of a weak acid or base
  - Judge acid and base strength from structure
  - Work out a buffer's pH and capacity
  - Get pKa, major species and an indicator from a titration
  - Predict how pH changes a salt's solubility
lessons:
  - id: ph-strong-and-weak
    title: The pH of Strong and Weak Solutions
    cards:
      - title: Water links the two ions
        text: |
          In any aqueous solution,
          $$K_w = [\text{H}_3\text{O}^+][\text{OH}^-]$$
          The prefix p means the negative logarithm, so $\text{pH} = -\log[\text{H}_3\text{O}^+]$. At 25 °C, $K_w = 1.0 \times 10^{-14}$, and pH and pOH add up to 14.00. **Neutral** means equal concentrations of the two ions.

          Strong acids and bases ionize completely, so 0.010 M NaOH has a pOH of 2.00 and a pH of 12.00. When they are mixed, the one in excess sets the pH.
      - title: A weak acid ionizes only partly
        text: |
          If a concentration $x$ of a weak acid HA ionizes, from a starting concentration $c$, then
          $$K_a = \frac{[\text{H}_3\text{O}^+][\text{A}^-]}{[\text{HA}]} = \frac{x^2}{c - x}$$
          The **percent ionization** is $x/c$ written as a percent. When it is under about 5%, $x \approx \sqrt{K_a c}$.

          For 0.10 M acid with $K_a = 1.0 \times 10^{-5}$, $x$ is 0.0010 M. The pH is 3.00, and the acid is 1.0% ionized.
      - title: A weak base makes hydroxide
        text: |
          A weak base takes a proton from water. The algebra is the same with $K_b$, but $x$ is now [OH⁻], so its negative logarithm is the pOH.

          The anion of a weak acid is a weak base. For any conjugate pair,
          $$K_a K_b = K_w$$
          If HA has $K_a = 10^{-5}$, then A⁻ has $K_b = 10^{-9}$. In 0.10 M NaA, [OH⁻] is $10^{-5}$ M and the pH is 9.0.
    problems:
      - id: diluted-strong-base
        title: The pH of a diluted strong base
        skill: 1
        variants:
          - {v: 10.0, c: 0.050, V: 250.0}
          - {v: 25.0, c: 0.040, V: 100.0}
          - {v: 5.00, c: 0.030, V: 500.0}
        let:
          d: c * v / V
        prompt: |
          A student dilutes @{v} mL of @{c} M Ba(OH)₂, a strong base, to @{V} mL. What is the pH at 25 °C, where $\text{p}K_w = 14.00$?
        number:
          answer: 14 + log10(2 * d)
          decimals: 2
          slips:
            - value: 14 + log10(d)
              why: That takes one OH⁻ from each Ba(OH)₂, which releases two.
            - value: -log10(2 * d)
              why: That is the pOH. A base has a pH above 7.
            - value: 14 + log10(2 * c)
              why: That is the pH before the dilution.
        verify: near(1e-14 / 10^(-answer) * V, 2 * c * v)
        steps:
          - title: Dilute the base
            text: |
              The same moles are now in a larger volume.
              $$@{c} \times \frac{@{v}}{@{V}} = @{sig(d, 2)}\ \text{M}$$
          - title: Count the hydroxide ions
            text: |
              Each formula unit gives two, so [OH⁻] is @{sig(2 * d, 2)} M.
              $$\text{pOH} = -\log(@{sig(2 * d, 2)}) \approx @{fix(-log10(2 * d), 2)}$$
          - title: Switch from pOH to pH
            text: |
              The two add up to $\text{p}K_w$.
              $$\text{pH} = 14.00 - @{fix(-log10(2 * d), 2)} = @{fix(14 + log10(2 * d), 2)}$$
        takeaway: For a strong base, go from the formula to [OH⁻], then to pOH, and only then to pH.
      - id: neutral-at-other-temperature
        title: Acidic or basic away from room temperature
        skill: 1
        kind: chain
        variants:
          - {t: 60, Kw: 1.0e-13, pH: 6.80}
          - {t: 10, Kw: 2.9e-15, pH: 7.10}
          - {t: 50, Kw: 5.5e-14, pH: 6.90}
        let:
          pK: -log10(Kw)
          pOH: pK - pH
          s: sign(pH - pOH)
        prompt: |
          At @{t} °C, $K_w = @{sci(Kw, 2)}$. An aqueous solution at that temperature has a pH of @{pH}. What is its pOH, and is it acidic or basic?
        choice:
          show: 'pOH @{fix(it[1], 2)}, @{it[2] > 0 ? "basic" : "acidic"}'
          right: {value: '[pOH, s]'}
          wrong:
            - value: '[pOH, -s]'
              why: That judges the pH against 7. At this temperature, the neutral pH is @{fix(pK / 2, 2)}.
            - value: '[14 - pH, -s]'
              why: That uses a sum of 14 and a neutral point of 7, both of which hold only at 25 °C.
            - value: '[14 - pH, s]'
              why: That subtracts the pH from 14, but here the two add up to @{fix(pK, 2)}.
        verify: near(10^(-pH) * 10^(-answer[1]) / Kw, 1) and answer[2] == sign(sqrt(Kw) - 10^(-pH))
        steps:
          - title: Find what pH and pOH add up to here
            text: |
              The ionization of water is endothermic, so its constant changes with temperature.
              $$\begin{aligned} \text{p}K_w &= -\log(@{sci(Kw, 2)}) \\ &= @{fix(pK, 2)} \end{aligned}$$
          - title: Subtract the pH
            text: |
              What remains belongs to hydroxide.
              $$\text{pOH} = @{fix(pK, 2)} - @{pH} = @{fix(pOH, 2)}$$
          - title: Compare the two ions
            text: |
              The smaller p-value marks the more concentrated ion. Here that is @{s > 0 ? "OH⁻, so the solution is basic although its pH is below 7" : "H₃O⁺, so the solution is acidic although its pH is above 7"}.
        takeaway: Neutral means that pH equals pOH, which happens at 7.00 only at 25 °C.
      - id: ka-from-ph
        title: An ionization constant from a pH reading
        skill: 2
        variants:
          - {c: 0.020, pH: 2.35}
          - {c: 0.050, pH: 1.72}
          - {c: 0.010, pH: 2.64}
        let:
          x: 10^(-pH)
        prompt: |
          A @{c} M solution of a monoprotic acid, HA, has a pH of @{pH}. What is the acid's $K_a$?
        choice:
          show: '@{sci(it, 2)}'
          right: {value: x^2 / (c - x)}
          wrong:
            - value: x^2 / c
              why: That leaves [HA] at @{c} M. About @{fix(100 * x / c, 0)}% of it has ionized, too much to ignore.
            - value: x / (c - x)
              why: That has only one product on top. Both H₃O⁺ and A⁻ belong there.
            - value: x
              why: That is [H₃O⁺]. It equals $K_a$ only when [HA] and [A⁻] are equal.
        verify: near(-log10((sqrt(answer^2 + 4 * answer * c) - answer) / 2), pH)
        steps:
          - title: Turn the pH into a concentration
            text: |
              Each molecule that ionizes gives one H₃O⁺ and one A⁻, so both are at
              $$10^{-@{pH}} \approx @{sig(x, 3)}\ \text{M}$$
          - title: Find the acid that remains
            text: |
              That is @{fix(100 * x / c, 0)}% of the starting amount, so it has to be subtracted.
              $$@{c} - @{sig(x, 3)} \approx @{sig(c - x, 3)}\ \text{M}$$
          - title: Evaluate the constant
            text: |
              Put the two ions over the un-ionized acid.
              $$K_a = \frac{(@{sig(x, 3)})^2}{@{sig(c - x, 3)}} \approx @{sci(x^2 / (c - x), 2)}$$
        takeaway: A pH tells you how much of a weak acid has ionized, and so how much is left.
      - id: strong-acid-meets-strong-base
        title: The pH after a partial neutralization
        skill: 1
        kind: chain
        variants:
          - {Va: 40.0, ca: 0.050, Vb: 60.0, cb: 0.025}
          - {Va: 25.0, ca: 0.060, Vb: 25.0, cb: 0.050}
          - {Va: 120.0, ca: 0.030, Vb: 80.0, cb: 0.025}
        let:
          a: Va * ca
          b: 2 * Vb * cb
          V: Va + Vb
          oh: (b - a) / V
        prompt: |
          A student mixes @{Va} mL of @{ca} M HNO₃ with @{Vb} mL of @{cb} M Sr(OH)₂, a strong base. The volumes add. What is the pH at 25 °C, where $\text{p}K_w = 14.00$?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 14 + log10(oh)}
          wrong:
            - value: -log10((a - b / 2) / V)
              why: That takes one OH⁻ from each Sr(OH)₂, which would leave the acid in excess.
            - value: 14 + log10((b - a) / 1000)
              why: That takes the logarithm of the leftover moles without dividing by the volume.
            - value: 14 + log10((b - a) / Vb)
              why: That divides by the volume of the base alone, but the leftover OH⁻ fills the whole mixture.
        verify: 'h = 10^(-answer); near(h + 2 * Vb * cb / (Va + Vb), 1e-14 / h + Va * ca / (Va + Vb))'
        steps:
          - title: Count the ions that will react
            text: |
              The acid gives $@{Va} \times @{ca} = @{fix(a, 1)}$ mmol of H₃O⁺. The base has two hydroxides, and gives $2 \times @{Vb} \times @{cb} = @{fix(b, 1)}$ mmol of OH⁻.
          - title: Find the concentration of the excess
            text: |
              They react one to one, and hydroxide is left in @{fix(V, 1)} mL.
              $$[\text{OH}^-] = \frac{@{fix(b, 1)} - @{fix(a, 1)}}{@{fix(V, 1)}} = @{sig(oh, 2)}\ \text{M}$$
          - title: Convert to pH by way of pOH
            text: |
              The pOH is $-\log(@{sig(oh, 2)}) = @{fix(-log10(oh), 2)}$.
              $$\text{pH} = 14.00 - @{fix(-log10(oh), 2)} = @{fix(14 + log10(oh), 2)}$$
        takeaway: Neutralize in moles, divide the excess by the total volume, and take the logarithm last.
      - id: ph-of-a-salt
        title: The pH of a sodium salt
        skill: 2
        kind: chain
        variants:
          - {salt: NaOCl, ion: OCl⁻, acid: HOCl, Ka: 3.0e-8, c: 0.12}
          - {salt: HCOONa, ion: HCOO⁻, acid: HCOOH, Ka: 1.8e-4, c: 0.20}
          - {salt: NaCN, ion: CN⁻, acid: HCN, Ka: 6.2e-10, c: 0.25}
        let:
          Kb: 1e-14 / Ka
          x: sqrt(Kb * c)
        prompt: |
          For @{acid}, $K_a = @{sci(Ka, 2)}$. What is the pH of @{c} M @{salt} at 25 °C, where $K_w = 1.0 \times 10^{-14}$?
        choice:
          show: '@{fix(it, 1)}'
          right: {value: 14 + log10(x)}
          wrong:
            - value: -log10(x)
              why: That is the pOH, since the anion's reaction with water makes OH⁻.
            - value: 14 + log10(sqrt(Ka * c))
              why: That uses $K_a$ as the anion's constant. The base has its own constant, $K_w/K_a$.
            - value: '7'
              why: A salt of a strong acid and a strong base is neutral, but @{ion} comes from a weak acid and takes protons from water.
        verify: 'near(answer, root(f(p) = c + 10^(-p) - 10^(p - 14) - c * Ka / (Ka + 10^(-p)), 1, 13), 0.001)'
        steps:
          - title: Decide which ion reacts with water
            text: |
              Na⁺ is a spectator. @{ion} is the conjugate base of a weak acid, so it takes a proton from water to give @{acid} and OH⁻.
          - title: Find the constant for that reaction
            text: |
              For a conjugate pair, $K_a K_b = K_w$.
              $$\begin{aligned} K_b &= \frac{1.0 \times 10^{-14}}{@{sci(Ka, 2)}} \\ &\approx @{sci(Kb, 3)} \end{aligned}$$
          - title: Solve for the hydroxide
            text: |
              Very little of the anion reacts, so $K_b \approx x^2/@{c}$.
              $$\begin{aligned} x &= \sqrt{(@{sci(Kb, 3)})(@{c})} \\ &\approx @{sci(x, 2)}\ \text{M} \end{aligned}$$
          - title: Convert to pH
            text: |
              The pOH is $-\log(@{sci(x, 2)}) \approx @{fix(-log10(x), 1)}$, so the pH is $14.0 - @{fix(-log10(x), 1)} = @{fix(14 + log10(x), 1)}$.
        takeaway: The salt of a weak acid is a weak-base problem, with Kb equal to Kw divided by Ka.
      - id: dilute-a-weak-acid
        title: Diluting a weak acid
        skill: 2
        kind: chain
        prompt: |
          A 1.0 M solution of a weak acid has a pH of 3.0. It is diluted with water to 0.010 M. Which best describes the new solution?
        choice:
          right: The pH is 4.0, and a larger percent is ionized
          wrong:
            - text: The pH is 5.0, and the same percent is ionized
              why: That dilutes H₃O⁺ a hundredfold with no further reaction. Dilution drops $Q$ below $K_a$, so more acid ionizes.
            - text: The pH is 4.0, and a smaller percent is ionized
              why: There is a tenth as much H₃O⁺ per liter, but it comes from a hundredth as much acid.
            - text: The pH is 2.0, and a larger percent is ionized
              why: A larger share does ionize, but not enough to make up for the added water.
        steps:
          - title: Get the constant from the original solution
            text: |
              At pH 3.0, both ions are at $10^{-3}$ M, and nearly all of the acid is still HA.
              $$K_a \approx \frac{(10^{-3})^2}{1.0} = 10^{-6}$$
          - title: Apply it to the diluted solution
            text: |
              Dilution leaves $K_a$ unchanged.
              $$x \approx \sqrt{(10^{-6})(0.010)} = 10^{-4}\ \text{M}$$
              So the new pH is 4.0.
          - title: Compare the shares that are ionized
            text: |
              Before, it was $10^{-3}/1.0 = 0.1\%$. Now it is $10^{-4}/0.010 = 1\%$, ten times as large.
        takeaway: Diluting a weak acid raises both its pH and its percent ionization.
      - id: equal-ph-acids
        title: Two acids at the same pH
        skill: 2
        kind: chain
        variants:
          - {pH: 3.00, Ka: 2.0e-5, v: 0.50}
          - {pH: 2.00, Ka: 5.0e-4, v: 2.0}
          - {pH: 3.00, Ka: 1.0e-4, v: 3.0}
        let:
          h: 10^(-pH)
          u: h^2 / Ka
        prompt: |
          A solution of HCl and a solution of a weak acid HA ($K_a = @{sci(Ka, 2)}$) both have a pH of @{pH}. A sample of the HCl needs @{v} mL of an NaOH solution to reach its equivalence point. What volume of that NaOH does an equal volume of the HA need?
        choice:
          show: '@{sig(it, 3)} mL'
          right: {value: v * (u + h) / h}
          wrong:
            - value: v
              why: Equal pH means equal [H₃O⁺], but the base also reacts with all of the un-ionized HA.
            - value: v * h / (u + h)
              why: That scales down by the fraction ionized. To reach the same pH, the weaker acid must be more concentrated.
            - value: v * (u + h) / h / 2
              why: That reaches only the half-equivalence point, with half of the acid still to neutralize.
        verify: 'c = 10^(-pH) * answer / v; near(root(f(x) = x^2 - Ka * (c - x), 0, c), 10^(-pH))'
        steps:
          - title: Find the concentration of the strong acid
            text: |
              HCl is fully ionized, so its concentration equals [H₃O⁺], which is @{sig(h, 2)} M.
          - title: Find the un-ionized weak acid
            text: |
              In the other solution, H₃O⁺ and A⁻ are both @{sig(h, 2)} M. Rearranging $K_a$ gives
              $$[\text{HA}] = \frac{(@{sig(h, 2)})^2}{@{sci(Ka, 2)}} = @{sig(u, 2)}\ \text{M}$$
          - title: Total the acid that the base must neutralize
            text: |
              Hydroxide takes the free protons and those still on HA.
              $$@{sig(u, 2)} + @{sig(h, 2)} = @{sig(u + h, 2)}\ \text{M}$$
          - title: Scale the volume of base
            text: |
              For equal samples, the titrant needed is proportional to the total acid.
              $$@{v} \times \frac{@{sig(u + h, 2)}}{@{sig(h, 2)}} = @{sig(v * (u + h) / h, 3)}\ \text{mL}$$
        takeaway: A pH meter sees only the ionized acid, while a titration counts all of it.
  - id: strength-and-buffers
    title: Acid Strength and Buffers
    cards:
      - title: A stable anion means a strong acid
        text: |
          An acid gives up its proton more readily when its conjugate base can spread out the negative charge.

          **Resonance** shares the charge among several O atoms, which is why HNO₃ is stronger than HNO₂. **Electronegative atoms** draw charge toward themselves through the bonds. The more of them there are, and the closer and more electronegative they are, the stronger the acid.

          The same pull makes a lone pair less available, so it **weakens a base**.
      - title: A buffer holds both forms
        text: |
          A **buffer** contains comparable amounts of a weak acid and its conjugate base. You can mix the two, or partly neutralize either one.
          $$\text{pH} = \text{p}K_a + \log\frac{[\text{A}^-]}{[\text{HA}]}$$
          The volume cancels, so moles work in the ratio too. The **ratio** sets the pH. The **amounts** set the capacity, with A⁻ absorbing added acid and HA absorbing added base.
      - title: React first, then take the logarithm
        text: |
          Strong base turns HA into A⁻, mole for mole, and strong acid does the opposite. One amount falls by just as much as the other rises.

          A buffer has 0.30 mol each of HA and A⁻, with a $\text{p}K_a$ of 5.00. Adding 0.10 mol of NaOH leaves 0.20 mol of HA and 0.40 mol of A⁻.
          $$5.00 + \log\left(\frac{0.40}{0.20}\right) \approx 5.30$$
    problems:
      - id: rank-organic-acids
        title: Ranking five related acids
        skill: 3
        prompt: |
          Each compound can lose the proton of its O–H group. Order them from the **weakest** acid to the **strongest**.
        order:
          - text: CH₃CH₂OH
            why: Its anion has the whole charge on one O atom, with no resonance.
          - text: CH₃COOH
            why: Resonance shares its anion's charge between two O atoms.
          - text: ICH₂COOH
            why: An iodine atom draws off some charge, in addition to the resonance.
          - text: FCH₂COOH
            why: Fluorine is more electronegative than iodine and draws off more.
          - text: CF₃COOH
            why: Three F atoms stabilize the anion more than one does.
        steps:
          - title: Look for resonance in each conjugate base
            text: |
              A –COO⁻ group spreads its charge over two O atoms. The anion of CH₃CH₂OH cannot, so the alcohol is much the weakest.
          - title: Look for atoms that draw charge away
            text: |
              A halogen on the neighboring carbon pulls electron density from the –COO⁻ group. All three halogenated acids are therefore stronger than CH₃COOH.
          - title: Compare the halogens by kind and number
            text: |
              F pulls harder than I, and three pull harder than one. From weakest to strongest, the five $\text{p}K_a$ values are about 16, 4.8, 3.2, 2.6 and 0.5.
        takeaway: The more widely an anion's charge is spread, the stronger its parent acid.
      - id: compare-oxyacids
        title: Explaining the strength of an oxyacid
        skill: 3
        kind: chain
        prompt: |
          Hypobromous acid is bonded as H–O–Br, and chlorous acid as H–O–Cl–O. Which 0.10 M solution has the **higher** pH, NaOBr or NaClO₂, and why?
        choice:
          right: NaOBr, as its anion's charge is concentrated on one O atom
          wrong:
            - text: NaClO₂, as its anion has more O atoms to accept protons
              why: The two O atoms share a single negative charge, so each attracts a proton less strongly.
            - text: NaClO₂, as its anion comes from the stronger of the two acids
              why: Chlorous acid is the stronger, but a stronger acid has a weaker conjugate base.
            - text: NaOBr, as Br draws electrons from O more strongly than Cl does
              why: Bromine is less electronegative than chlorine, and a stronger pull would weaken the base.
        steps:
          - title: Say what raises the pH of a salt solution
            text: |
              Each anion takes protons from water and leaves OH⁻. At equal concentrations, the stronger base gives the higher pH.
          - title: Compare how the anions hold their charge
            text: |
              ClO₂⁻ shares its charge between two O atoms by resonance, and Cl draws some of it away. OBr⁻ has only one O atom, beside the less electronegative Br.
          - title: Decide which attracts a proton more
            text: |
              The concentrated charge makes OBr⁻ the stronger base. That is the same as saying that HOBr is the weaker acid.
        takeaway: Whatever makes an acid stronger makes its conjugate base weaker.
      - id: fluorinated-amine
        title: What fluorine does to a base
        skill: 3
        prompt: |
          Ethylamine, CH₃CH₂NH₂, has a $K_b$ of about $5 \times 10^{-4}$. How should the $K_b$ of CF₃CH₂NH₂ compare, and why?
        figures:
          - alt: Skeletal structures of ethylamine and of the same molecule with three F atoms on its end carbon.
            molecule: |
              CCN ethylamine
              FC(F)(F)CN trifluoroethylamine
        choice:
          right: Smaller, as F draws electron density away from N
          wrong:
            - text: Larger, as F draws electron density away from N
              why: That pull strengthens an acid. A base needs its electron density to bind a proton.
            - text: Larger, as the F atoms add lone pairs that accept H⁺
              why: Fluorine bonded to carbon holds its lone pairs far too tightly to take a proton from water.
            - text: The same, as the NH₂ group itself has not changed
              why: The pull of electronegative atoms is passed along the bonds and reaches the nitrogen.
        steps:
          - title: Find where the proton attaches
            text: |
              An amine is a base because the lone pair on nitrogen bonds to H⁺, giving an –NH₃⁺ group.
          - title: Follow the effect of the fluorine atoms
            text: |
              Three very electronegative atoms make their carbon partially positive, and it pulls on the rest of the chain. Nitrogen's lone pair is held more tightly.
          - title: Predict the position of the equilibrium
            text: |
              A less available lone pair takes fewer protons from water, so $K_b$ is smaller. Its measured value is roughly $5 \times 10^{-9}$.
        takeaway: Electron-withdrawing atoms strengthen acids and weaken bases.
      - id: which-mixture-buffers
        title: Which mixture is a buffer
        skill: 4
        kind: chain
        prompt: |
          Equal volumes of the two solutions in each pair are mixed. Which pair produces a buffer?
        choice:
          right: 0.20 M NH₃ and 0.10 M HCl
          wrong:
            - text: 0.10 M NH₃ and 0.10 M HCl
              why: Equal amounts turn essentially all of the NH₃ into NH₄⁺, leaving no base to absorb acid.
            - text: 0.10 M NH₄Cl and 0.20 M NaOH
              why: All of the NH₄⁺ becomes NH₃, and strong base is left over.
            - text: 0.20 M NH₄Cl and 0.10 M HCl
              why: Both are acids, so they do not react, and Cl⁻ is too weak a base to buffer anything.
        steps:
          - title: Say what the mixture must contain
            text: |
              This buffer needs substantial amounts of both NH₃ and NH₄⁺ **after** any strong acid or base has reacted.
          - title: Let each pair react
            text: |
              Take a liter of each solution and count the moles left.

              | Mixed (mol) | NH₃ | NH₄⁺ |
              |---|---|---|
              | 0.2 NH₃, 0.1 HCl | 0.1 | 0.1 |
              | 0.1 NH₃, 0.1 HCl | 0 | 0.1 |
              | 0.1 NH₄Cl, 0.2 NaOH | 0.1 | 0 |
              | 0.2 NH₄Cl, 0.1 HCl | 0 | 0.2 |
          - title: Find the mixture with both forms
            text: |
              Only when NH₃ is in excess over HCl is it partly converted. Here exactly half is, so the mixture resists acid and base equally well.
        takeaway: A weak base plus a smaller amount of strong acid makes a buffer.
      - id: buffer-after-acid
        title: A buffer's pH after adding acid
        skill: 4
        kind: chain
        variants:
          - {V: 500, ca: 0.20, cb: 0.30, n: 0.060}
          - {V: 250, ca: 0.40, cb: 0.32, n: 0.040}
          - {V: 400, ca: 0.10, cb: 0.50, n: 0.040}
        let:
          a: ca * V / 1000
          b: cb * V / 1000
        prompt: |
          A @{V} mL buffer is @{ca} M in acetic acid ($\text{p}K_a = 4.74$) and @{cb} M in sodium acetate. What is its pH after it absorbs @{n} mol of HCl with no change in volume?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 4.74 + log10((b - n) / (a + n))}
          wrong:
            - value: 4.74 + log10((b - n) / a)
              why: That removes the acetate but forgets that it becomes more acetic acid.
            - value: 4.74 + log10((cb - n) / (ca + n))
              why: That combines moles of HCl with molarities, as if the buffer had a volume of one liter.
            - value: 4.74 + log10((a + n) / (b - n))
              why: That puts the acid over the base in the ratio. More acid has to mean a lower pH.
        verify: 'near(answer, root(f(p) = cb + 10^(-p) - 1000 * n / V - (ca + cb) / (1 + 10^(4.74 - p)), 2, 8), 0.0005)'
        steps:
          - title: Put the buffer in moles
            text: |
              In @{fix(V / 1000, 3)} L there are @{fix(a, 3)} mol of acetic acid, HA, and @{fix(b, 3)} mol of acetate, A⁻.
          - title: Let the strong acid react completely
            text: |
              Each H₃O⁺ turns one A⁻ into one HA. Acetate falls to $@{fix(b, 3)} - @{n} = @{fix(b - n, 3)}$ mol, and the acid rises to $@{fix(a, 3)} + @{n} = @{fix(a + n, 3)}$ mol.
          - title: Use the new ratio
            text: |
              Both forms remain, so it is still a buffer.
              $$\begin{aligned} \text{pH} &= 4.74 + \log\left(\frac{@{fix(b - n, 3)}}{@{fix(a + n, 3)}}\right) \\ &\approx @{fix(4.74 + log10((b - n) / (a + n)), 2)} \end{aligned}$$
        takeaway: Added strong acid lowers the base and raises the acid by the same number of moles.
      - id: capacity-of-two-buffers
        title: Two buffers meet the same base
        skill: 4
        kind: chain
        prompt: |
          Two buffers are made from the same weak acid, HA, and its sodium salt.

          | Buffer | Volume (mL) | [HA] (M) | [A⁻] (M) |
          |---|---|---|---|
          | 1 | 100 | 0.50 | 0.50 |
          | 2 | 500 | 0.20 | 0.20 |

          Then 0.030 mol of solid NaOH is dissolved in each. Which has the **smaller** rise in pH, and why?
        choice:
          right: Buffer 2, as it holds more moles of HA and A⁻
          wrong:
            - text: Buffer 1, as its HA and A⁻ are more concentrated
              why: Concentration decides only for equal volumes. Buffer 1 holds 0.050 mol of each form, against 0.100 mol.
            - text: Neither, as both have the same ratio of A⁻ to HA
              why: The same ratio gives the same starting pH, but the base changes that ratio more in the smaller supply.
            - text: Buffer 2, as it starts out at a lower pH than Buffer 1
              why: Both start at the $\text{p}K_a$, because each has equal amounts of the two forms.
        steps:
          - title: Find the amounts in each buffer
            text: |
              Buffer 1 has $0.100 \times 0.50 = 0.050$ mol of each form. Buffer 2 has $0.500 \times 0.20 = 0.100$ mol. Both start with a ratio of 1.
          - title: Convert some acid to base in each
            text: |
              The NaOH turns 0.030 mol of HA into A⁻. The ratio of A⁻ to HA becomes $0.080/0.020 = 4.0$ in Buffer 1 and $0.130/0.070 \approx 1.86$ in Buffer 2.
          - title: Turn the ratios into changes of pH
            text: |
              Buffer 1 rises by $\log(4.0) \approx 0.60$, and Buffer 2 by only $\log(1.86) \approx 0.27$.
        takeaway: A buffer's capacity depends on the moles that it holds, not on concentration alone.
      - id: base-for-target-ph
        title: Making a buffer to order
        skill: 4
        kind: chain
        variants:
          - {acid: formic acid, pK: 3.74, pH: 4.22, n: 0.200}
          - {acid: propanoic acid, pK: 4.87, pH: 4.47, n: 0.350}
          - {acid: lactic acid, pK: 3.86, pH: 4.16, n: 0.600}
        let:
          r: 10^(pH - pK)
          x: n * r / (1 + r)
        prompt: |
          A solution contains @{n} mol of @{acid}, a monoprotic acid with $\text{p}K_a = @{pK}$. How much NaOH must be added to make a buffer with a pH of @{pH}?
        choice:
          show: '@{sig(it, 2)} mol'
          right: {value: x}
          wrong:
            - value: n * r
              why: That much of the sodium salt would work. NaOH also uses up the acid as it makes the salt.
            - value: n / (1 + r)
              why: That is the acid that must remain, not the amount to be neutralized.
            - value: n / 2
              why: Neutralizing half of the acid gives a pH of @{pK}, equal to the $\text{p}K_a$.
        verify: near(10^(-pH) * answer, 10^(-pK) * (n - answer))
        steps:
          - title: Find the ratio that the pH requires
            text: |
              The target differs from the $\text{p}K_a$ by $@{pH} - @{pK} = @{fix(pH - pK, 2)}$.
              $$\frac{[\text{A}^-]}{[\text{HA}]} = 10^{@{fix(pH - pK, 2)}} \approx @{sig(r, 2)}$$
          - title: Express both amounts through the base added
            text: |
              Adding $x$ mol of NaOH makes $x$ mol of A⁻ and removes $x$ mol of HA.
              $$\frac{x}{@{n} - x} = @{sig(r, 2)}$$
          - title: Solve for the base
            text: |
              Multiply out and collect the terms in $x$.
              $$x + @{sig(r, 2)}x = (@{sig(r, 2)})(@{n})$$
              $$x = \frac{@{sig(r * n, 2)}}{@{sig(1 + r, 2)}} = @{sig(x, 2)}\ \text{mol}$$
        takeaway: When a buffer is made by neutralization, the conjugate base comes out of the acid's own total.
  - id: titrations-and-solubility
    title: Titration Curves and Solubility
    cards:
      - title: Landmarks on a titration curve
        text: |
          As strong base is added to a weak acid, HA turns into A⁻. The steep rise marks the **equivalence point**, where the conversion is complete and A⁻ makes the solution basic.

          At **half** that volume, [HA] equals [A⁻], so the pH equals the $\text{p}K_a$. Here equivalence is at 20 mL, and the pH of 5 at 10 mL is the $\text{p}K_a$. Below that pH, HA predominates. Above it, A⁻ does.
        figures:
          - alt: The pH starts at 3, passes through 5 at 10 mL, rises steeply through about 9 at 20 mL and levels off above 12.
            plot: |
              x 0..30 "NaOH added (mL)" step=5
              y 1..13 "pH" ticks=1,3,5,7,9,11,13
              axes height=140
              param 20*(0.1/(1 + 10^(5 - t)) - 10^(-t) + 10^(t - 14))/(0.1 + 10^(-t) - 10^(t - 14)), t on=3..12.3
              point 10,5 "half" above
              point 20,8.85 "equivalence" left
      - title: Other curves, and indicators
        text: |
          Titrating a weak **base** with strong acid gives a falling curve and an acidic equivalence point. The halfway pH is the $\text{p}K_a$ of its conjugate acid, and $\text{p}K_b = 14 - \text{p}K_a$ at 25 °C.

          A **diprotic** acid gives up its protons one after the other, and each takes the same volume of base.

          An **indicator** changes color near its own $\text{p}K_a$, so choose one close to the pH at equivalence.
      - title: Acid dissolves salts of basic anions
        text: |
          If a salt's anion is a base, such as OH⁻, CO₃²⁻ or F⁻, acid removes it from solution. Then $Q$ falls below $K_{sp}$ and more solid dissolves. The anions of strong acids are not affected.

          For a hydroxide in a buffer, the pH fixes [OH⁻]. If M(OH)₂ has $K_{sp} = 10^{-15}$, then at pH 8,
          $$[\text{M}^{2+}] = \frac{10^{-15}}{(10^{-6})^2} = 10^{-3}\ \text{M}$$
    problems:
      - id: species-along-curve
        title: What is in the flask along a curve
        skill: 5
        variants:
          - {E: 30, pK: 4.2}
          - {E: 40, pK: 4.9}
        prompt: |
          A weak acid, HA, is titrated with NaOH. Match each volume of base added to the description of the solution at that point.
        figures:
          - alt: The pH rises gently from about 3, climbs steeply at @{E} mL and levels off near 12.
            plot: |
              x 0..50 "NaOH added (mL)" step=10
              y 0..14 "pH" step=2
              axes height=150
              param (0.1*@{E}/(1 + 10^(@{pK} - t)) - 25*(10^(-t) - 10^(t - 14)))/(0.1 + 10^(-t) - 10^(t - 14)), t on=2.4..12.5
        match:
          - left: '@{E / 5} mL'
            right: More HA than A⁻
            why: Only a fifth of the acid has been converted.
          - left: '@{E / 2} mL'
            right: Equal HA and A⁻
            why: This is halfway to the equivalence point.
          - left: '@{E} mL'
            right: A⁻, with traces of HA and OH⁻
            why: The acid is just used up, and a little A⁻ reacts with water.
          - left: '@{E + 10} mL'
            right: A⁻, with plenty of OH⁻
            why: The last 10 mL of base had no acid to react with.
        steps:
          - title: Locate the equivalence point
            text: |
              The curve is steepest at @{E} mL. There the HA has all become A⁻, a weak base that makes only traces of HA and OH⁻ in water.
          - title: Compare the earlier volumes with it
            text: |
              The fraction converted is the fraction of that volume added. It is $@{E / 5}/@{E} = 0.2$ at @{E / 5} mL and $@{E / 2}/@{E} = 0.5$ at @{E / 2} mL.
          - title: Consider the base added afterward
            text: |
              Beyond @{E} mL, no HA is left to consume hydroxide. It accumulates and holds the pH near 12.
        takeaway: The fraction of the equivalence volume added is the fraction of the acid converted.
      - id: salt-that-dissolves-in-acid
        title: Two lead salts in acid
        skill: 6
        prompt: |
          One beaker holds a saturated solution of PbF₂, and another a saturated solution of PbBr₂, each over excess solid. A few drops of HNO₃ lower the pH of both to 2. HF is a weak acid and HBr is a strong acid. In which beaker does much more solid dissolve, and why?
        choice:
          right: PbF₂, because removing F⁻ brings $Q$ below $K_{sp}$
          wrong:
            - text: PbF₂, because a lower pH raises the value of $K_{sp}$
              why: Only temperature changes $K_{sp}$. The acid changes a concentration.
            - text: PbBr₂, because Br⁻ forms the stronger acid with H⁺
              why: A strong acid is one that stays ionized, so Br⁻ does not take up protons.
            - text: Both, because the added NO₃⁻ takes Pb²⁺ out of solution
              why: Lead nitrate is soluble, so nitrate is a spectator.
        steps:
          - title: Ask which anion is a base
            text: |
              F⁻ is the conjugate base of a weak acid, so it accepts protons. Br⁻ comes from a strong acid and does not.
              $$\ce{F- + H3O+ -> HF + H2O}$$
          - title: Find the effect on each ion product
            text: |
              In the fluoride beaker, $Q = [\text{Pb}^{2+}][\text{F}^-]^2$ falls as F⁻ becomes HF. In the bromide beaker, neither ion is removed.
          - title: Let each system respond
            text: |
              With $Q$ below $K_{sp}$, more PbF₂ dissolves. The PbBr₂ solution is still saturated.
        takeaway: Acid raises a salt's solubility when the anion is the conjugate base of a weak acid.
      - id: kb-from-curve
        title: A base's constant from its titration curve
        skill: 5
        kind: chain
        variants:
          - {E: 20, pK: 11}
          - {E: 40, pK: 10}
          - {E: 30, pK: 8}
        let:
          eq: (pK - log10(0.1 * E / (25 + E))) / 2
          start: 14 - (14 - pK - log10(0.1 * E / 25)) / 2
        prompt: |
          A weak base is titrated with HCl at 25 °C, where $\text{p}K_w = 14$. Which is the best estimate of the base's $K_b$?
        figures:
          - alt: The pH starts at @{fix(start, 1)} and falls gently, through @{fix(pK + log10(3), 1)} at @{E / 4} mL, @{pK}.0 at @{E / 2} mL and @{fix(pK - log10(3), 1)} at @{3 * E / 4} mL. It drops steeply through @{fix(eq, 1)} at @{E} mL and levels off near 2.
            plot: |
              x 0..50 "HCl added (mL)" step=5
              y 1..12 "pH" step=1
              axes height=210
              param (0.1*@{E}/(1 + 10^(t - @{pK})) + 25*(10^(-t) - 10^(t - 14)))/(0.1 - 10^(-t) + 10^(t - 14)), t on=1.35..12
        choice:
          show: '@{sci(it, 1)}'
          right: {value: 10^(pK - 14)}
          wrong:
            - value: 10^(-pK)
              why: That is the $K_a$ of the conjugate acid, which is what the halfway pH gives directly.
            - value: 10^(eq - 14)
              why: That uses the pOH at the equivalence point, where almost none of the base is left.
            - value: 10^(start - 14)
              why: That is [OH⁻] before any acid is added. It equals $K_b$ only when half of the base is protonated.
        verify: 'oh = 1e-14 / 10^(-pK); near(answer / (answer + oh), 0.5)'
        steps:
          - title: Find the volume that neutralizes half of the base
            text: |
              The steep drop is at @{E} mL. So at @{E / 2} mL, the base B and its conjugate acid BH⁺ are present in equal amounts.
          - title: Simplify the constant at that point
            text: |
              The equal concentrations cancel.
              $$K_b = \frac{[\text{BH}^+][\text{OH}^-]}{[\text{B}]} = [\text{OH}^-]$$
          - title: Read the pH and convert it
            text: |
              At @{E / 2} mL the pH is @{pK}, so the pOH is $14 - @{pK} = @{14 - pK}$. That makes [OH⁻], and so $K_b$, about $10^{-@{14 - pK}}$.
        takeaway: Halfway through the titration of a weak base, the pOH equals its pKb.
      - id: hydroxide-in-buffer
        title: A metal hydroxide at a fixed pH
        skill: 6
        kind: chain
        variants:
          - {M: Mg, K: 5.6e-12, pH: 11.00}
          - {M: Mn, K: 2.0e-13, pH: 9.00}
          - {M: Ni, K: 5.5e-16, pH: 8.00}
        let:
          oh: 10^(pH - 14)
        prompt: |
          For @{M}(OH)₂, $K_{sp} = @{sci(K, 2)}$ at 25 °C, where $\text{p}K_w = 14.00$. What is its molar solubility in a solution buffered at pH @{pH}? Assume that the metal dissolves only as @{M}²⁺.
        choice:
          show: '@{sci(it, 2)} M'
          right: {value: K / oh^2}
          wrong:
            - value: cbrt(K / 4)
              why: That is the solubility in pure water, where the solid supplies the hydroxide. Here the buffer sets [OH⁻].
            - value: K / (2 * oh)^2
              why: That doubles [OH⁻], but the pH already gives its actual concentration.
            - value: K / oh
              why: That does not square [OH⁻], although each formula unit has two hydroxides.
        verify: near(14 + log10(sqrt(K / answer)), pH)
        steps:
          - title: Get the hydroxide concentration from the buffer
            text: |
              The pOH is $14.00 - @{pH} = @{fix(14 - pH, 2)}$, so [OH⁻] is @{sci(oh, 2)} M. The buffer holds it there as the solid dissolves.
          - title: Put it into the solubility product
            text: |
              Each formula unit that dissolves gives one @{M}²⁺, so that ion's concentration is the solubility, $s$.
              $$K_{sp} = s\,[\text{OH}^-]^2$$
          - title: Solve for the solubility
            text: |
              Because of the square, each drop of one pH unit would multiply it by 100.
              $$\begin{aligned} s &= \frac{@{sci(K, 2)}}{(@{sci(oh, 2)})^2} \\ &= @{sci(K / oh^2, 2)}\ \text{M} \end{aligned}$$
        takeaway: In a buffer, take [OH⁻] from the pH rather than from the dissolving solid.
      - id: diprotic-major-species
        title: Species in a diprotic titration
        skill: 5
        kind: chain
        variants:
          - {v: 15, key: b, story: 'At 15 mL, the titration is three quarters of the way through its first stage. About 75% of the H₂A has become HA⁻.', chk: 'At 15 mL the pH is about 3.5, a little above the first halfway value of 3 and far below the second, 7. So HA⁻ outweighs H₂A, and A²⁻ is negligible.'}
          - {v: 25, key: c, story: 'At 25 mL, the first stage is over and 5 mL of the second 20 mL has been added. About 25% of the HA⁻ has become A²⁻.', chk: 'At 25 mL the pH is about 6.5, far above the first halfway value of 3 and a little below the second, 7. So HA⁻ outweighs A²⁻, and H₂A is negligible.'}
          - {v: 35, key: d, story: 'At 35 mL, the first stage is over and 15 mL of the second 20 mL has been added. About 75% of the HA⁻ has become A²⁻.', chk: 'At 35 mL the pH is about 7.5, a little above the second halfway value of 7. So A²⁻ outweighs HA⁻.'}
        prompt: |
          A diprotic acid, H₂A, is titrated with NaOH. After @{v} mL has been added, which two forms of the acid have the highest concentrations?
        figures:
          - alt: The curve has a gentle stretch around pH 3 at 10 mL, a steep rise at 20 mL, a gentle stretch around pH 7 at 30 mL and a second steep rise at 40 mL.
            plot: |
              x 0..50 "NaOH added (mL)" step=5
              y 0..14 "pH" step=2
              param 20*(0.1*(10^(t - 3) + 2*10^(2*t - 10))/(1 + 10^(t - 3) + 10^(2*t - 10)) - 10^(-t) + 10^(t - 14))/(0.1 + 10^(-t) - 10^(t - 14)), t on=2..12.2
        choice:
          pick: key
          options:
            - id: a
              text: Mostly H₂A, with some HA⁻
              why: That holds only before 10 mL, which is halfway to the first equivalence point.
            - id: b
              text: Mostly HA⁻, with some H₂A
              why: That holds from 10 to 20 mL. Past the first steep rise, the H₂A is essentially gone.
            - id: c
              text: Mostly HA⁻, with some A²⁻
              why: That holds only from 20 to 30 mL, when the second proton has started to leave but less than half has gone.
            - id: d
              text: Mostly A²⁻, with some HA⁻
              why: A²⁻ does not take the lead until 30 mL, halfway between the two equivalence points.
        verify: 'p = root(f(p) = (10^(p - 3) + 2 * 10^(2 * p - 10)) / (1 + 10^(p - 3) + 10^(2 * p - 10)) - v / 20, 1, 12); answer == (p < 3 ? "a" : p < 5 ? "b" : p < 7 ? "c" : "d")'
        steps:
          - title: Divide the curve at its steep rises
            text: |
              From 0 to 20 mL, the base turns H₂A into HA⁻. From 20 to 40 mL, it turns HA⁻ into A²⁻.
          - title: Find how far the current stage has gone
            text: |
              @{story}
          - title: Check with the pH
            text: |
              Halfway through each stage, the pH equals that stage's $\text{p}K_a$. @{chk}
        takeaway: Treat a diprotic titration as two monoprotic titrations, one after the other.
      - id: choose-an-indicator
        title: Choosing an indicator
        skill: 5
        kind: chain
        variants:
          - {what: 'pyridine, a weak base', sym: K_b, K: 1.7e-9, by: HCl, s: -1, key: three}
          - {what: 'formic acid, a weak acid', sym: K_a, K: 1.8e-4, by: NaOH, s: 1, key: eight}
          - {what: 'methylamine, a weak base', sym: K_b, K: 4.4e-4, by: HCl, s: -1, key: six}
        let:
          Kc: 1e-14 / K
          x: sqrt(Kc * 0.1)
          pH: 's > 0 ? 14 + log10(x) : -log10(x)'
        prompt: |
          A 0.20 M solution of @{what} with $@{sym} = @{sci(K, 2)}$, is titrated with 0.20 M @{by}. Four indicators change color over the ranges below. Which is best for finding the equivalence point? Use $K_w = 1.0 \times 10^{-14}$.
        choice:
          pick: key
          shuffle: false
          options:
            - id: three
              text: pH 2.4 to 3.8
              value: '3.1'
              why: '@{s > 0 ? "That range lies in the buffer region, so the color would change long before equivalence." : "The product is too weak an acid to bring the pH that low. It would take excess HCl."}'
            - id: six
              text: pH 5.0 to 6.4
              value: '5.7'
              why: '@{s > 0 ? "The product is a weak base, so equivalence lies above pH 7, not below." : "That range includes the halfway pH, so the color would change with much of the base unreacted."}'
            - id: eight
              text: pH 7.6 to 9.0
              value: '8.3'
              why: That suits a weak acid. Titrating a weak base leaves its conjugate acid, so equivalence lies below pH 7.
            - id: eleven
              text: pH 10.4 to 11.8
              value: '11.1'
              why: '@{s > 0 ? "The product is too weak a base to bring the pH that high. It would take excess NaOH." : "A basic range matches the sample, but at equivalence the base has all become its conjugate acid."}'
        verify: 'p = root(f(p) = 0.1 + 10^(-p) - 10^(p - 14) - 0.1 * K / (K + 10^(-p)), 1, 13); abs((s > 0 ? p : 14 - p) - answer) < 0.7'
        steps:
          - title: Find what is in the flask at equivalence
            text: |
              The sample has all become its conjugate @{s > 0 ? "base" : "acid"}. An equal volume of titrant was needed, so that product is at $0.20/2 = 0.10$ M.
          - title: Find the product's own constant
            text: |
              The constants of a conjugate pair multiply to $K_w$.
              $$\frac{1.0 \times 10^{-14}}{@{sci(K, 2)}} \approx @{sci(Kc, 2)}$$
          - title: Let the product react with water
            text: |
              It makes a small concentration $x$ of @{s > 0 ? "OH⁻" : "H₃O⁺"}.
              $$\begin{aligned} x &\approx \sqrt{(@{sci(Kc, 2)})(0.10)} \\ &\approx @{sci(x, 2)}\ \text{M} \end{aligned}$$
          - title: Match the pH to a range
            text: |
              That concentration of @{s > 0 ? "OH⁻" : "H₃O⁺"} corresponds to a pH of @{fix(pH, 1)}. The indicator whose range includes this value changes color at the right volume.
        takeaway: Choose an indicator by the pH of the salt solution at equivalence, not by the pKa of the sample.
      - id: pka-from-one-reading
        title: A pKa from a single reading
        skill: 5
        kind: chain
        variants:
          - {E: 32.0, v: 8.0, pH: 4.39}
          - {E: 25.0, v: 20.0, pH: 4.80}
          - {E: 36.0, v: 24.0, pH: 4.16}
        let:
          r: v / (E - v)
        prompt: |
          In the titration of a weak monoprotic acid with NaOH, the pH is @{pH} after @{v} mL of base has been added. The equivalence point comes at @{E} mL. What is the acid's $\text{p}K_a$?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: pH - log10(r)}
          wrong:
            - value: pH
              why: The pH equals the $\text{p}K_a$ only at the halfway volume, @{fix(E / 2, 1)} mL.
            - value: pH + log10(r)
              why: That applies the correction in the wrong direction. The pH is above the $\text{p}K_a$ only when A⁻ outweighs HA.
            - value: pH - log10(v / E)
              why: That compares A⁻ with all of the original acid. The ratio needs the HA that is still left.
        verify: near(E * 10^(-answer) / (10^(-answer) + 10^(-pH)), v)
        steps:
          - title: Let the volumes stand for amounts
            text: |
              Each milliliter of base converts the same amount of HA to A⁻. The A⁻ formed corresponds to @{v} mL, and the HA left to the $@{E} - @{v} = @{fix(E - v, 1)}$ mL still to come.
          - title: Find the logarithm of the buffer ratio
            text: |
              The base's concentration and the total volume both cancel.
              $$\log\left(\frac{@{v}}{@{fix(E - v, 1)}}\right) \approx @{fix(log10(r), 2)}$$
          - title: Solve the buffer equation for the constant
            text: |
              The pH is the $\text{p}K_a$ plus that logarithm, so subtract it.
              $$\text{p}K_a = @{pH} - @{par(fix(log10(r), 2))} = @{fix(pH - log10(r), 2)}$$
        takeaway: Any point in the buffer region gives the pKa once you know the equivalence volume.
