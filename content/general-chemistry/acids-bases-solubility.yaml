skills:
  - Find the conjugate pairs in a proton transfer
  - Find the pH of strong acids and bases
  - Find the pH of a weak acid from its constant
  - Find and control the pH of a buffer
  - Find the pH at each stage of a titration
  - Get a solubility from a solubility product
lessons:
  - id: protons-and-ph
    title: Protons and pH
    cards:
      - title: Acids and bases come in pairs
        text: |
          An **acid** gives away a proton, H⁺, and a **base** accepts one. Losing a proton removes one H and lowers the charge by one. Two species that differ in just that way are a **conjugate pair**, and the one with the proton is the acid.
          $$\ce{HCN + H2O <=> CN- + H3O+}$$
          Here CN⁻ is the conjugate base of HCN, and H₃O⁺ is the conjugate acid of water. We often write H₃O⁺ simply as H⁺.
      - title: The pH scale
        text: |
          Each unit of pH is a factor of ten in concentration.
          $$\text{pH} = -\log[\text{H}^+]$$
          In reverse, $[\text{H}^+] = 10^{-\text{pH}}$. The pOH does the same for OH⁻, and at 25 °C the two add up to 14.00.

          **Strong** acids and bases ionize completely. So 0.020 M KOH has a pOH of 1.70 and a pH of 12.30.

          When solutions are mixed, work in moles. H⁺ and OH⁻ cancel one for one, and what is left spreads through the total volume.
    problems:
      - id: phosphate-conjugates
        title: Conjugates in the phosphate family
        skill: 1
        prompt: |
          The ions H₂PO₄⁻ and HPO₄²⁻ can each act as an acid or as a base. Match each description to its species.
        match:
          - left: Conjugate acid of H₂PO₄⁻
            right: H₃PO₄
            why: One more proton cancels the single negative charge.
          - left: Conjugate base of H₂PO₄⁻
            right: HPO₄²⁻
            why: One proton fewer takes the charge from 1− to 2−.
          - left: Conjugate acid of HPO₄²⁻
            right: H₂PO₄⁻
            why: A conjugate is only one proton away, so it is not H₃PO₄.
          - left: Conjugate base of HPO₄²⁻
            right: PO₄³⁻
            why: Losing the last proton leaves a charge of 3−.
        steps:
          - title: Line up the family by its number of protons
            text: |
              Each loss of H⁺ removes one H and adds one negative charge. The ladder runs H₃PO₄, H₂PO₄⁻, HPO₄²⁻, PO₄³⁻.
          - title: Add one proton for a conjugate acid
            text: |
              That is what a species becomes after acting as a base. H₂PO₄⁻ gives H₃PO₄, and HPO₄²⁻ gives H₂PO₄⁻.
          - title: Remove one proton for a conjugate base
            text: |
              That is what is left after it acts as an acid. H₂PO₄⁻ gives HPO₄²⁻, and HPO₄²⁻ gives PO₄³⁻.
        takeaway: Conjugates differ by exactly one H and one unit of charge.
      - id: hydride-in-water
        title: A conjugate pair in an unfamiliar reaction
        skill: 1
        prompt: |
          Sodium hydride reacts with water by a proton transfer.
          $$\ce{H- + H2O -> H2 + OH-}$$
          Which is a correctly labeled conjugate pair in this reaction?
        choice:
          right: The acid H₂ and the base H⁻
          wrong:
            - text: The acid H₂O and the base H⁻
              why: Those two react with each other. A conjugate pair is one species before and after it gains or loses a proton.
            - text: The acid H⁻ and the base H₂
              why: H⁻ is not H⁺. It accepts a proton here, and the partner that holds the extra proton is the acid.
            - text: The acid OH⁻ and the base H₂O
              why: They are a pair, but water has the extra proton, so water is the acid.
        steps:
          - title: Find the proton that moves
            text: |
              Water loses one H and gains a negative charge, so it has given up H⁺. It is the acid, and OH⁻ is its conjugate base.
          - title: See where that proton goes
            text: |
              The hydride ion uses its electron pair to bind it, so H⁻ is the base.
              $$\ce{H- + H+ -> H2}$$
          - title: Label the second pair
            text: |
              H₂ is H⁻ plus one proton, which makes it the conjugate acid. It is an extremely weak one, so the reaction goes to completion.
        takeaway: The two members of a conjugate pair sit on opposite sides of the equation.
      - id: ph-from-weighed-base
        title: The pH of a weighed-out base
        skill: 2
        kind: chain
        variants:
          - {f: Ca(OH)₂, M: 74.1, m: 0.250, V: 500}
          - {f: Sr(OH)₂, M: 121.6, m: 0.730, V: 250}
          - {f: Ba(OH)₂, M: 171.3, m: 0.120, V: 750}
        let:
          c: m / M / (V / 1000)
          p: -log10(2 * c)
        prompt: |
          A student dissolves @{m} g of @{f} (@{M} g/mol), a strong base, to make @{V} mL of solution. What is the pH at 25 °C, where pH and pOH add up to 14.00?
        number:
          answer: 14 - p
          decimals: 2
          slips:
            - value: 14 + log10(c)
              why: That counts one OH⁻ for each formula unit, but @{f} releases two.
            - value: p
              why: That is the pOH. A basic solution has a pH above 7.
        verify: near(10^(answer - 14) * V / 1000 / 2 * M, m)
        steps:
          - title: Find the molarity of the base
            text: |
              The sample is $@{m}/@{M} = @{sig(m / M, 3)}$ mol.
              $$c = \frac{@{sig(m / M, 3)}}{@{fix(V / 1000, 3)}} \approx @{sig(c, 3)}\ \text{M}$$
          - title: Count the hydroxide that it releases
            text: |
              It separates completely, giving two OH⁻ ions for each metal ion.
              $$2 \times @{sig(c, 3)} \approx @{sig(2 * c, 3)}\ \text{M}$$
          - title: Go through pOH to pH
            text: |
              A hydroxide concentration gives the pOH, which is $-\log(@{sig(2 * c, 3)}) \approx @{fix(p, 2)}$.
              $$\text{pH} = 14.00 - @{fix(p, 2)} = @{fix(14 - p, 2)}$$
        takeaway: Count every hydroxide in the formula, and go through the pOH to reach the pH.
      - id: mix-two-acids
        title: Mixing two acids of different pH
        skill: 2
        kind: chain
        variants:
          - {V1: 100, p1: 1.00, V2: 300, p2: 3.00}
          - {V1: 50, p1: 2.00, V2: 200, p2: 3.00}
          - {V1: 150, p1: 1.00, V2: 100, p2: 2.00}
        let:
          h1: 10^(-p1)
          h2: 10^(-p2)
          h: (V1 * h1 + V2 * h2) / (V1 + V2)
        prompt: |
          Two solutions of the strong acid HCl are mixed: @{V1} mL at pH @{p1} and @{V2} mL at pH @{p2}. The volumes add. What is the pH of the mixture?
        choice:
          show: '@{fix(it, 2)}'
          right: {value: -log10(h)}
          wrong:
            - value: (V1 * p1 + V2 * p2) / (V1 + V2)
              why: That averages the pH values by volume. They are logarithms, and only the concentrations can be averaged.
            - value: -log10(h1 + h2)
              why: That adds the two concentrations, but each solution dilutes the other.
            - value: -log10((h1 + h2) / 2)
              why: That averages the concentrations as if the two volumes were equal.
        verify: near(V1 * (10^(-p1) - 10^(-answer)), V2 * (10^(-answer) - 10^(-p2)))
        steps:
          - title: Undo the logarithms
            text: |
              A pH is not an amount, so it cannot be added. Using $10^{-\text{pH}}$, the solutions are @{sig(h1, 2)} M and @{sig(h2, 2)} M in H⁺.
          - title: Pool the acid and the volume
            text: |
              They bring $@{V1} \times @{sig(h1, 2)} = @{fix(V1 * h1, 2)}$ mmol and $@{V2} \times @{sig(h2, 2)} = @{fix(V2 * h2, 2)}$ mmol.
              $$[\text{H}^+] = \frac{@{fix(V1 * h1 + V2 * h2, 2)}}{@{V1 + V2}} \approx @{sig(h, 3)}\ \text{M}$$
          - title: Return to the pH scale
            text: |
              Take the logarithm only after mixing.
              $$\text{pH} = -\log(@{sig(h, 3)}) \approx @{fix(-log10(h), 2)}$$
        takeaway: Never average pH values, but mix the moles and take the logarithm last.
      - id: base-to-reach-ph
        title: Taking an acid to a basic pH
        skill: 2
        kind: chain
        variants:
          - {Va: 50.0, ca: 0.100, cb: 0.100, pH: 12.00}
          - {Va: 25.0, ca: 0.0800, cb: 0.150, pH: 12.30}
          - {Va: 60.0, ca: 0.0500, cb: 0.500, pH: 13.00}
        let:
          oh: round(10^(pH - 14), 4)
          n: Va * ca
          V: (n + oh * Va) / (cb - oh)
        prompt: |
          What volume of @{cb} M NaOH must be added to @{Va} mL of @{ca} M HCl to bring the pH to @{pH}? The volumes add, and pH and pOH total 14.00.
        number:
          answer: V
          decimals: 1
          unit: mL
          slips:
            - value: n / cb
              why: That only neutralizes the acid, which gives a pH of 7.
            - value: (n + oh * Va) / cb
              why: That spreads the spare hydroxide through the original @{Va} mL only. The added base enlarges the volume.
        verify: 'h = Va * ca / (Va + answer); na = answer * cb / (Va + answer); near(na - h, 10^(pH - 14), 0.005)'
        steps:
          - title: Say what the target requires
            text: |
              The pOH must be $14.00 - @{pH} = @{fix(14 - pH, 2)}$, so all the acid is gone and [OH⁻] is @{fix(oh, 3)} M.
          - title: Write the leftover hydroxide in terms of the volume
            text: |
              Adding $V$ mL supplies $@{cb}V$ mmol of OH⁻, and the acid destroys $@{Va} \times @{ca} = @{fix(n, 2)}$ mmol of it. The rest fills the combined volume.
              $$\frac{@{cb}V - @{fix(n, 2)}}{@{Va} + V} = @{fix(oh, 3)}$$
          - title: Solve for the volume
            text: |
              Multiply out, and gather the terms in $V$ on the left.
              $$\begin{gathered} @{cb}V - @{fix(oh, 3)}V \\ = @{fix(n, 2)} + @{fix(oh * Va, 2)} \end{gathered}$$
              $$V = \frac{@{fix(n + oh * Va, 2)}}{@{fix(cb - oh, 3)}} \approx @{fix(V, 1)}\ \text{mL}$$
        takeaway: When the unknown is a volume of solution, it changes both the moles and the total volume.
  - id: weak-acids-and-buffers
    title: Weak Acids and Buffers
    cards:
      - title: A weak acid keeps most of its protons
        text: |
          If a concentration $x$ of a weak acid HA ionizes, out of a starting concentration $c$, then H⁺ and A⁻ both reach $x$.
          $$K_a = \frac{[\text{H}^+][\text{A}^-]}{[\text{HA}]} = \frac{x^2}{c - x}$$
          Try the shortcut $x \approx \sqrt{K_a c}$. If it gives under 5% of $c$, keep it. Otherwise solve the quadratic.

          For 0.40 M acid with $K_a = 1.0 \times 10^{-5}$, the shortcut gives 0.0020 M, or 0.5%. The pH is 2.70.
      - title: A buffer's pH follows a ratio
        text: |
          A **buffer** holds plenty of both a weak acid and its conjugate base. With $\text{p}K_a = -\log K_a$, the Henderson–Hasselbalch equation is
          $$\text{pH} = \text{p}K_a + \log\frac{\text{base}}{\text{acid}}$$
          Both forms share one volume, so moles work as well as molarities.

          If you are given the $K_b$ of the base, switch to its conjugate acid first. At 25 °C, their $\text{p}K_a$ and $\text{p}K_b$ add up to 14.00.
      - title: How a buffer absorbs acid or base
        text: |
          Added strong acid turns the base form into the acid form, mole for mole. Added strong base does the reverse. Do that bookkeeping first, and then use the new ratio.

          A buffer with a $\text{p}K_a$ of 6.00 holds 50 mmol of each form. After 10 mmol of HCl, it has 40 mmol of base and 60 mmol of acid.
          $$6.00 + \log\left(\frac{40}{60}\right) \approx 5.82$$
    problems:
      - id: ph-of-weak-acid
        title: The pH of a weak acid
        skill: 3
        variants:
          - {name: acetic acid, K: 1.8e-5, c: 0.25}
          - {name: hypochlorous acid, K: 3.0e-8, c: 0.050}
          - {name: propanoic acid, K: 1.3e-5, c: 0.080}
        let:
          x: sqrt(K * c)
        prompt: |
          What is the pH of @{c} M @{name}, a monoprotic acid with $K_a = @{sci(K, 2)}$?
        number:
          answer: -log10(x)
          decimals: 2
          tolerance: 0.02
          slips:
            - value: -log10(c)
              why: That lets all of the acid ionize, as if it were strong.
            - value: -log10(K * c)
              why: That misses the square root. The product $K_a c$ equals $x^2$, not $x$.
            - value: -log10(K)
              why: That is the $\text{p}K_a$, which equals the pH only when half of the acid is ionized.
        verify: 'near(answer, root(f(p) = 10^(-p) - c * K / (K + 10^(-p)), 1, 7), 0.002)'
        steps:
          - title: Set up the ionization equilibrium
            text: |
              Each molecule that ionizes gives one H⁺ and one anion, so call both $x$.
              $$\frac{x^2}{@{c} - x} = @{sci(K, 2)}$$
          - title: Try the shortcut and test it
            text: |
              With so small a constant, take the denominator as @{c}.
              $$\begin{aligned} x &\approx \sqrt{(@{sci(K, 2)})(@{c})} \\ &\approx @{sci(x, 3)}\ \text{M} \end{aligned}$$
              That is only @{sig(100 * x / c, 2)}% of the acid, so the shortcut is safe.
          - title: Convert the concentration to a pH
            text: |
              Only the ionized part counts.
              $$-\log(@{sci(x, 3)}) \approx @{fix(-log10(x), 2)}$$
        takeaway: For a slightly ionized acid, [H⁺] is the square root of Ka times the concentration.
      - id: buffer-from-weighed-salt
        title: A buffer made with a weighed salt
        skill: 4
        kind: chain
        variants:
          - {acid: acetic acid, salt: sodium acetate, M: 82.0, pK: 4.74, m: 6.15, V: 250, c: 0.120}
          - {acid: formic acid, salt: sodium formate, M: 68.0, pK: 3.74, m: 2.72, V: 400, c: 0.250}
          - {acid: lactic acid, salt: sodium lactate, M: 112, pK: 3.86, m: 5.60, V: 200, c: 0.150}
        let:
          b: m / M
          a: V * c / 1000
        prompt: |
          A student dissolves @{m} g of @{salt} (@{M} g/mol) in @{V} mL of @{c} M @{acid}, whose $\text{p}K_a$ is @{pK}. What is the pH of the buffer?
        number:
          answer: pK + log10(b / a)
          decimals: 2
          slips:
            - value: pK - log10(b / a)
              why: That puts the acid on top of the ratio. More base has to mean a higher pH.
            - value: pK + log10(b / c)
              why: That divides moles of base by the molarity of the acid. Both must be in the same unit.
        verify: near(10^(-answer) * (m / M / (V / 1000)) / c / 10^(-pK), 1)
        steps:
          - title: Find the amount of the base form
            text: |
              Each formula unit of the salt supplies one anion, the conjugate base of @{acid}.
              $$\frac{@{m}}{@{M}} = @{sig(b, 3)}\ \text{mol}$$
          - title: Put the acid form in the same unit
            text: |
              With so much of its anion present, hardly any of the acid ionizes.
              $$@{fix(V / 1000, 3)} \times @{c} = @{sig(a, 3)}\ \text{mol}$$
          - title: Let the ratio set the pH
            text: |
              There is @{b > a ? "more" : "less"} base than acid, so the pH lies @{b > a ? "above" : "below"} the $\text{p}K_a$.
              $$\begin{aligned} \text{pH} &= @{pK} + \log\left(\frac{@{sig(b, 3)}}{@{sig(a, 3)}}\right) \\ &\approx @{fix(pK + log10(b / a), 2)} \end{aligned}$$
        takeaway: Put both forms in moles, and check that the pH falls on the expected side of the pKa.
      - id: when-shortcut-fails
        title: The pH of a dilute acid
        skill: 3
        kind: chain
        variants:
          - {name: chloroacetic acid, K: 0.0014, c: 0.010}
          - {name: chlorous acid, K: 0.011, c: 0.050}
          - {name: hydrofluoric acid, K: 0.00068, c: 0.0050}
        let:
          s: sqrt(K * c)
          w: sqrt(K^2 + 4 * K * c)
          x: (w - K) / 2
        prompt: |
          A solution is @{c} M in @{name}, a monoprotic acid with $K_a = @{sci(K, 2)}$. What is its pH? Test any approximation that you make.
        number:
          answer: -log10(x)
          decimals: 2
          slips:
            - value: -log10(s)
              why: That leaves the acid at @{c} M, but @{fix(100 * x / c, 0)}% of it ionizes.
            - value: -log10(c)
              why: That ionizes all of the acid. Most of it still holds its proton.
        verify: near(10^(-2 * answer), K * (c - 10^(-answer)))
        steps:
          - title: See whether the usual shortcut holds
            text: |
              It would give $\sqrt{K_a c} \approx @{sig(s, 2)}$ M, which is @{fix(100 * s / c, 0)}% of the acid. That is far over 5%, so the loss of HA has to be counted.
          - title: Keep the full expression
            text: |
              Multiplying out $x^2/(c - x) = K_a$ gives a quadratic.
              $$x^2 + K_a x - K_a c = 0$$
          - title: Take the positive root
            text: |
              Here $\sqrt{K_a^2 + 4K_a c} \approx @{sig(w, 3)}$, so the quadratic formula gives
              $$\begin{aligned} x &= \frac{-@{K} + @{sig(w, 3)}}{2} \\ &\approx @{sig(x, 3)}\ \text{M} \end{aligned}$$
          - title: Convert it to a pH
            text: |
              There is less H⁺ than the shortcut claimed, so the true pH is a little higher.
              $$-\log(@{sig(x, 3)}) \approx @{fix(-log10(x), 2)}$$
        takeaway: The square-root shortcut fails when an acid is dilute or its Ka is large.
      - id: ammonia-buffer-after-base
        title: An ammonia buffer meets a strong base
        skill: 4
        kind: chain
        variants:
          - {b: 0.20, a: 0.30, n: 0.10}
          - {b: 0.15, a: 0.45, n: 0.050}
          - {b: 0.25, a: 0.20, n: 0.080}
        let:
          r: (b + n) / (a - n)
        prompt: |
          A buffer contains @{b} mol of NH₃ and @{a} mol of NH₄Cl. For ammonia, $\text{p}K_b = 4.74$. What is the pH after @{n} mol of NaOH is dissolved in it? Take $\text{p}K_w$ as 14.00.
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 9.26 + log10(r)}
          wrong:
            - value: 4.74 + log10(r)
              why: That uses the $\text{p}K_b$ of ammonia where the $\text{p}K_a$ of NH₄⁺ belongs.
            - value: 9.26 + log10((b + n) / a)
              why: That adds to the NH₃ but forgets that it was made from NH₄⁺.
            - value: 9.26 + log10((b - n) / (a + n))
              why: That is the effect of adding an acid. Hydroxide reacts with NH₄⁺, not with NH₃.
        verify: 'oh = 10^(answer - 14); near(n + (a + b) * 10^(-4.74) / (10^(-4.74) + oh), a)'
        steps:
          - title: Identify the acid of the pair and its constant
            text: |
              NH₄⁺ is the conjugate acid of NH₃, so its $\text{p}K_a$ is $14.00 - 4.74 = 9.26$.
          - title: Let the hydroxide react completely
            text: |
              Each OH⁻ takes a proton from one NH₄⁺.
              $$\ce{NH4+ + OH- -> NH3 + H2O}$$
              NH₄⁺ falls to $@{a} - @{n} = @{fix(a - n, 2)}$ mol, and NH₃ rises to $@{b} + @{n} = @{fix(b + n, 2)}$ mol.
          - title: Use the ratio that results
            text: |
              Both forms survive, so the mixture is still a buffer.
              $$\begin{aligned} \text{pH} &= 9.26 + \log\left(\frac{@{fix(b + n, 2)}}{@{fix(a - n, 2)}}\right) \\ &\approx @{fix(9.26 + log10(r), 2)} \end{aligned}$$
        takeaway: For a buffer made from a weak base, use the pKa of its conjugate acid.
      - id: acid-a-buffer-can-take
        title: How much acid a buffer can absorb
        skill: 4
        kind: chain
        variants:
          - {A: H₂PO₄⁻, B: HPO₄²⁻, pK: 7.20, a: 40.0, b: 60.0, pH: 7.00}
          - {A: acetic acid, B: acetate, pK: 4.74, a: 50.0, b: 50.0, pH: 4.50}
          - {A: formic acid, B: formate, pK: 3.74, a: 30.0, b: 90.0, pH: 3.90}
        let:
          r: 10^(pH - pK)
          n: (b - r * a) / (1 + r)
        prompt: |
          A buffer holds @{a} mmol of @{A} ($\text{p}K_a = @{pK}$) and @{b} mmol of @{B}. A reaction in it slowly releases strong acid. How much H⁺ can be released before the pH falls to @{pH}?
        number:
          answer: n
          decimals: 1
          tolerance: 0.2
          unit: mmol
          slips:
            - value: b - r * a
              why: That uses up the base form without adding it to the acid form.
            - value: b / r - a
              why: That adds to the acid form without taking anything from the base form.
            - value: b
              why: That exhausts the buffer. The pH passes @{pH} long before then.
        verify: near((a + b) / (1 + 10^(pH - pK)), a + answer)
        steps:
          - title: Find the ratio at the lowest allowed pH
            text: |
              There the logarithm of base over acid is $@{pH} - @{pK} = @{fix(pH - pK, 2)}$.
              $$\frac{\text{base}}{\text{acid}} = 10^{@{fix(pH - pK, 2)}} \approx @{fix(r, 3)}$$
          - title: Write that ratio after some acid is absorbed
            text: |
              Each of the $x$ mmol of H⁺ moves one unit from the top to the bottom.
              $$\frac{@{b} - x}{@{a} + x} = @{fix(r, 3)}$$
          - title: Solve for the acid
            text: |
              Multiply out and collect the terms in $x$.
              $$@{b} - x = @{fix(r * a, 2)} + @{fix(r, 3)}x$$
              $$x = \frac{@{fix(b - r * a, 2)}}{@{fix(1 + r, 3)}} \approx @{fix(n, 1)}\ \text{mmol}$$
        takeaway: A pH limit fixes a ratio, and added acid changes both its top and its bottom.
  - id: titrations-and-solubility
    title: Titrations and Solubility
    cards:
      - title: Ask what is in the flask
        text: |
          When NaOH is added to a weak acid, each OH⁻ turns one HA into A⁻. The **equivalence point** comes when the moles of base equal the original moles of acid. Do this reaction first, and then see what is left.

          | Stage | What sets the pH |
          |---|---|
          | Before equivalence | a buffer of HA and A⁻ |
          | At equivalence | the weak base A⁻ |
          | After equivalence | the excess OH⁻ |

          Halfway to equivalence, the two forms are equal and the pH is the $\text{p}K_a$.
      - title: Equivalence need not be neutral
        text: |
          The anion of a strong acid, such as Cl⁻, leaves water alone. The anion of a weak acid takes protons from water and makes OH⁻, with
          $$K_b = \frac{K_w}{K_a}$$
          At 25 °C, $K_w$ is $1.0 \times 10^{-14}$, so a $K_a$ of $10^{-5}$ gives a $K_b$ of $10^{-9}$. If the anion ends up at $c = 0.10$ M, then [OH⁻] is $\sqrt{K_b c}$, or $10^{-5}$ M. The pOH is 5 and the pH is 9.
      - title: The solubility product
        text: |
          In a saturated solution, the ion concentrations, each raised to its coefficient, multiply to $K_{sp}$. This holds whatever the source of the ions.

          The **molar solubility**, $s$, is the moles of solid that dissolve per liter. In pure water, a salt MX has $K_{sp} = s^2$, and a salt MX₂ has
          $$K_{sp} = s(2s)^2 = 4s^3$$
          For AgCl, $K_{sp}$ is $1.8 \times 10^{-10}$, so $s$ is $1.3 \times 10^{-5}$ M. If extra chloride holds [Cl⁻] at 0.10 M, [Ag⁺] can reach only $1.8 \times 10^{-9}$ M.
    problems:
      - id: strong-and-weak-titrated
        title: Titrating a strong acid and a weak one
        skill: 5
        prompt: |
          One flask holds 25 mL of 0.10 M HCl, a strong acid, and another holds 25 mL of 0.10 M acetic acid, a weak monoprotic acid. Each is titrated with the same NaOH solution. How does the **acetic acid's** equivalence point compare with that of the HCl?
        choice:
          right: The same volume of base, at a higher pH
          wrong:
            - text: A smaller volume of base, at a higher pH
              why: It starts with less free H⁺, but hydroxide also takes the protons that are still on acetic acid molecules.
            - text: The same volume of base, at the same pH
              why: Equivalence means equal moles, not pH 7. The acetate left in the flask is a weak base.
            - text: The same volume of base, at a lower pH
              why: No store of acetic acid lingers at equivalence. A strong base converts essentially all of it to acetate.
        steps:
          - title: Count the protons that the base must remove
            text: |
              Each flask has $25 \times 0.10 = 2.5$ mmol of acid. Hydroxide reacts completely with either kind, so both take the same volume.
          - title: Identify what is dissolved at equivalence
            text: |
              One flask now holds sodium chloride, and the other holds sodium acetate.
          - title: Ask whether either salt reacts with water
            text: |
              Chloride does not, so that flask is neutral. Acetate takes some protons back from water and leaves OH⁻, so its flask is basic.
        takeaway: The amount of an acid sets the equivalence volume, and its strength sets the pH there.
      - id: mass-that-dissolves
        title: How much of a sparingly soluble salt dissolves
        skill: 6
        kind: chain
        variants:
          - {f: PbI₂, cat: Pb²⁺, an: I⁻, K: 9.8e-9, M: 461, V: 150}
          - {f: CaF₂, cat: Ca²⁺, an: F⁻, K: 3.9e-11, M: 78.1, V: 500}
          - {f: BaF₂, cat: Ba²⁺, an: F⁻, K: 1.8e-7, M: 175, V: 100}
        let:
          s: cbrt(K / 4)
        prompt: |
          For @{f} (@{M} g/mol), $K_{sp} = @{sci(K, 2)}$. What mass of it is dissolved in @{V} mL of a saturated solution in pure water? Assume that the ions take part in no other reactions.
        number:
          answer: s * V * M
          significant: 2
          unit: mg
          slips:
            - value: sqrt(K) * V * M
              why: That uses $K_{sp} = s^2$, which suits a salt with only two ions.
            - value: cbrt(K) * V * M
              why: That squares the anion's concentration without doubling it first.
            - value: cbrt(K / 2) * V * M
              why: That writes $(2s)^2$ as $2s^2$. The 2 is squared too.
        verify: 'c = answer / M / V; near(c * (c + c)^2 / K, 1)'
        steps:
          - title: Express both ions through the solubility
            text: |
              If $s$ mol/L dissolves, @{cat} reaches $s$ and @{an} reaches $2s$.
              $$K_{sp} = s(2s)^2 = 4s^3$$
          - title: Solve for the molar solubility
            text: |
              Divide by 4 and take the cube root.
              $$\begin{aligned} s &= \sqrt[3]{\frac{@{sci(K, 2)}}{4}} \\ &\approx @{sci(s, 3)}\ \text{M} \end{aligned}$$
          - title: Convert it to a mass in this volume
            text: |
              Multiplying by @{V} mL gives @{sig(s * V, 3)} mmol, and each millimole weighs @{M} mg.
              $$@{sig(s * V, 3)} \times @{M} \approx @{sig(s * V * M, 2)}\ \text{mg}$$
        takeaway: An ion's coefficient enters a solubility calculation twice, as a multiplier and as a power.
      - id: ph-during-titration
        title: The pH after a given volume of base
        skill: 5
        kind: chain
        variants:
          - {Va: 25.0, ca: 0.120, Vb: 20.0, cb: 0.200}
          - {Va: 40.0, ca: 0.0500, Vb: 24.0, cb: 0.100}
          - {Va: 30.0, ca: 0.150, Vb: 26.0, cb: 0.250}
        let:
          a: Va * ca
          b: Vb * cb
          V: Va + Vb
          p: -log10((b - a) / V)
        prompt: |
          A @{Va} mL sample of @{ca} M acetic acid ($\text{p}K_a = 4.74$) is titrated with @{cb} M NaOH. What is the pH after @{Vb} mL of the base has been added? The volumes add, and $\text{p}K_w = 14.00$.
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 14 - p}
          wrong:
            - value: 4.74 + log10(b / a)
              why: That treats the mixture as a buffer, but the base has used up all of the acetic acid.
            - value: 14 + log10(b / V)
              why: That counts all of the hydroxide added, although most of it was consumed by the acid.
            - value: 14 + log10(sqrt(10^(-9.26) * a / V))
              why: That counts only the hydroxide made by acetate, and overlooks the far larger amount of leftover NaOH.
        verify: 'near(answer, root(f(z) = Vb * cb / (Va + Vb) + 10^(-z) - 10^(z - 14) - Va * ca / (Va + Vb) / (1 + 10^(4.74 - z)), 1, 14), 0.0001)'
        steps:
          - title: Find which stage the titration has reached
            text: |
              Compare moles rather than volumes. There was $@{Va} \times @{ca} = @{fix(a, 2)}$ mmol of acid, and $@{Vb} \times @{cb} = @{fix(b, 2)}$ mmol of base has gone in. The equivalence point has been passed.
          - title: Find the concentration of the strongest base present
            text: |
              Acetate is so weak a base that it adds almost nothing to the leftover hydroxide.
              $$\begin{aligned} [\text{OH}^-] &= \frac{@{fix(b, 2)} - @{fix(a, 2)}}{@{fix(V, 1)}} \\ &\approx @{sig((b - a) / V, 3)}\ \text{M} \end{aligned}$$
          - title: Turn that into a pH
            text: |
              The pOH is $-\log(@{sig((b - a) / V, 3)}) \approx @{fix(p, 2)}$, and the $\text{p}K_a$ is never needed.
              $$\text{pH} = 14.00 - @{fix(p, 2)} = @{fix(14 - p, 2)}$$
        takeaway: Compare the moles of acid and base before choosing a formula for the pH.
      - id: ph-at-equivalence
        title: The pH at an equivalence point
        skill: 5
        kind: chain
        variants:
          - {name: acetic acid, K: 1.8e-5, Va: 20.0, ca: 0.300, cb: 0.100}
          - {name: formic acid, K: 1.8e-4, Va: 30.0, ca: 0.200, cb: 0.120}
          - {name: hypochlorous acid, K: 3.0e-8, Va: 40.0, ca: 0.0500, cb: 0.0500}
        let:
          n: Va * ca
          Vb: n / cb
          c: n / (Va + Vb)
          Kb: 1e-14 / K
          x: sqrt(Kb * c)
        prompt: |
          A @{Va} mL sample of @{ca} M @{name}, a monoprotic acid with $K_a = @{sci(K, 2)}$, is titrated with @{cb} M NaOH. What is the pH at the equivalence point? The volumes add, and $K_w = 1.0 \times 10^{-14}$.
        number:
          answer: 14 + log10(x)
          decimals: 2
          tolerance: 0.02
          slips:
            - value: '7'
              why: The flask holds the conjugate base of a weak acid, so it is not neutral.
            - value: 14 + log10(sqrt(Kb * ca))
              why: That keeps the anion at @{ca} M, but the titrant has diluted it.
            - value: -log10(x)
              why: That is the pOH, since the anion's reaction with water makes OH⁻.
        verify: 'na = ca * cb / (ca + cb); near(answer, root(f(p) = na + 10^(-p) - 10^(p - 14) - na * K / (K + 10^(-p)), 2, 13), 0.0005)'
        steps:
          - title: Find the volume of base at equivalence
            text: |
              The sample holds $@{Va} \times @{ca} = @{fix(n, 2)}$ mmol of acid, which takes $@{fix(n, 2)}/@{cb} = @{fix(Vb, 1)}$ mL of NaOH.
          - title: Find the concentration of what has formed
            text: |
              All of the acid is now its anion, spread through both volumes.
              $$c = \frac{@{fix(n, 2)}}{@{Va} + @{fix(Vb, 1)}} = @{sig(c, 3)}\ \text{M}$$
          - title: Treat the anion as a weak base
            text: |
              Its constant is $K_b = K_w/K_a$, or @{sci(Kb, 3)}. Very little of it reacts, so
              $$\begin{aligned} [\text{OH}^-] &\approx \sqrt{K_b \times @{sig(c, 3)}} \\ &\approx @{sci(x, 3)}\ \text{M} \end{aligned}$$
          - title: Convert from hydroxide to pH
            text: |
              The negative logarithm gives a pOH of @{fix(-log10(x), 2)}.
              $$\text{pH} = 14.00 - @{fix(-log10(x), 2)} = @{fix(14 + log10(x), 2)}$$
        takeaway: At equivalence, a weak acid has become a diluted solution of its conjugate base.
      - id: silver-left-in-solution
        title: The silver that escapes precipitation
        skill: 6
        kind: chain
        variants:
          - {V1: 20.0, c1: 0.10, V2: 30.0, c2: 0.10}
          - {V1: 50.0, c1: 0.040, V2: 50.0, c2: 0.030}
          - {V1: 40.0, c1: 0.20, V2: 60.0, c2: 0.10}
        let:
          a: V1 * c1
          b: V2 * c2
          L: (b - a / 2) / (V1 + V2)
          x: sqrt(1.1e-12 / L)
        prompt: |
          Mixing @{V1} mL of @{c1} M AgNO₃ with @{V2} mL of @{c2} M K₂CrO₄ precipitates Ag₂CrO₄, whose $K_{sp}$ is $1.1 \times 10^{-12}$. What is [Ag⁺] at equilibrium? The volumes add, and no other reactions occur.
        choice:
          show: '@{sci(it, 2)} M'
          right: {value: x}
          wrong:
            - value: 2 * cbrt(1.1e-12 / 4)
              why: That is [Ag⁺] for the solid in pure water. Leftover chromate pushes it much lower.
            - value: sqrt(1.1e-12 * (V1 + V2) / b)
              why: That uses all of the chromate added, but some of it is now in the solid.
            - value: 1.1e-12 / L
              why: That is the square of [Ag⁺]. Silver's coefficient of 2 calls for a square root.
        verify: 'V = V1 + V2; solid = (V1 * c1 - answer * V) / 2; near(answer^2 * (V2 * c2 - solid) / V / 1.1e-12, 1, 0.005)'
        steps:
          - title: Let the precipitation run to completion first
            text: |
              There are @{fix(a, 1)} mmol of Ag⁺ and @{fix(b, 1)} mmol of CrO₄²⁻. At two Ag⁺ for each chromate, all of the silver uses only @{fix(a / 2, 1)} mmol.
          - title: Find the concentration of the ion in excess
            text: |
              The trace of solid that redissolves will barely add to it.
              $$\frac{@{fix(b, 1)} - @{fix(a / 2, 1)}}{@{fix(V1 + V2, 1)}} = @{sig(L, 2)}\ \text{M}$$
          - title: Find how much silver can coexist with it
            text: |
              The solution is saturated, so $[\text{Ag}^+]^2[\text{CrO}_4^{2-}] = K_{sp}$.
              $$\begin{aligned} [\text{Ag}^+] &= \sqrt{\frac{1.1 \times 10^{-12}}{@{sig(L, 2)}}} \\ &\approx @{sci(x, 2)}\ \text{M} \end{aligned}$$
        takeaway: Stoichiometry gives the ion in excess, and Ksp then gives the trace of the other.
