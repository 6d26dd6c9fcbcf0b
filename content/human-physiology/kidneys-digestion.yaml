skills:
  - Follow filtration, reabsorption and secretion along a nephron
  - Find and interpret a renal clearance
  - Predict how ADH and aldosterone change the urine
  - Classify an acid-base disturbance from blood gases
  - Follow a nutrient from digestion to absorption
  - Predict the effect of losing bile, acid or pancreatic enzymes
lessons:
  - id: nephron-and-clearance
    title: The Nephron and Clearance
    cards:
      - title: Filter, take back, add
        text: |
          The **glomerulus** filters plasma but holds back cells and most protein. The **proximal tubule** reabsorbs about two thirds of the salt and water, and normally all the glucose, up to a **transport maximum**. The loop's **descending limb** loses water, and its **ascending limb** pumps out salt without water. The **collecting duct** makes the final, hormone-controlled adjustments.

          Tubules also **secrete** some substances into the fluid. The amount excreted is what was filtered, minus what was reabsorbed, plus what was secreted.
      - title: Clearance
        text: |
          A substance's **clearance** is the volume of plasma that would hold the amount excreted each minute. With urine concentration $U$, urine flow $V$ and plasma concentration $P$,
          $$C = \frac{U \times V}{P}$$
          Inulin is filtered but neither reabsorbed nor secreted, so its clearance is the **glomerular filtration rate** (GFR). With $U = 25$ mg/mL, $V = 1$ mL/min and $P = 0.2$ mg/mL, that is 125 mL/min.

          Any freely filtered substance enters the tubules at the rate $\text{GFR} \times P$, its **filtered load**.
    problems:
      - id: nephron-segments
        title: Four places along a nephron
        skill: 1
        prompt: |
          Fluid flows through this nephron from the glomerulus to the urine. Match each marked place to what happens there.
        figures:
          - alt: W is the first stretch of tubule after the glomerulus. X is the limb running down into the medulla, and Y is the limb running back up. Z is the final duct, which leads to the urine.
            diagram: |
              circle 0.6,5 0.6 red fill
              text 0.8,6.1 "Glomerulus"
              line 1.2,5 4,5 blue thick midarrow
              line 4,5 4,1 blue thick midarrow
              arc 4.7,1 0.7 180..360 blue thick
              line 5.4,1 5.4,5 blue thick midarrow
              line 5.4,5 8.2,5 blue thick
              line 8.2,5 8.2,0.3 blue thick arrow
              line -0.4,4 9.4,4 gray dashed thin
              text 0.8,3.4 "Medulla" gray
              text 3.1,5.6 "W"
              text 3.4,2.2 "X"
              text 6,3.2 "Y"
              text 8.8,2.2 "Z"
              text 8.2,-0.2 "Urine"
        match:
          - left: Place W
            right: Nearly all glucose is recovered
            why: The proximal tubule has the carriers that take up glucose with sodium.
          - left: Place X
            right: Water leaves, with or without ADH
            why: The descending limb lets water pass into the salty medulla.
          - left: Place Y
            right: Salt leaves, but water cannot
            why: The ascending limb pumps salt through a watertight wall.
          - left: Place Z
            right: A hormone sets how much water leaves
            why: The collecting duct lets water through freely only when ADH has added water channels to its lining.
        steps:
          - title: Name the segments in the order of flow
            text: |
              W is the proximal tubule, X the descending limb, Y the ascending limb and Z the collecting duct.
          - title: Separate bulk recovery from fine control
            text: |
              Valuable solutes such as glucose are taken back at once, at W. The last adjustment of water is left until Z.
          - title: Contrast the two limbs of the loop
            text: |
              Y pumps salt into the medulla and keeps its water. That salt draws water out of X.
        takeaway: Each nephron segment does a different job because it has different channels and carriers.
      - id: creatinine-clearance
        title: Clearance from a timed urine sample
        skill: 2
        variants:
          - {vol: 1440, h: 24, U: 110, P: 1}
          - {vol: 1080, h: 12, U: 60, P: 2}
          - {vol: 960, h: 8, U: 48, P: 1.2}
        let:
          V: vol / (60 * h)
        prompt: |
          A patient passes @{vol} mL of urine in @{h} hours. Creatinine is at @{U} mg/dL in this urine and @{P} mg/dL in her plasma. What is her creatinine clearance?
        number:
          answer: U * V / P
          decimals: 0
          unit: mL/min
          slips:
            - value: U * vol / h / P
              why: That uses the urine flow for an hour, so it is the plasma cleared in an hour.
            - value: V
              why: That is the urine flow. The creatinine in it came from a far larger volume of plasma.
        verify: near(answer * 60 * h * P / 100, vol * U / 100)
        steps:
          - title: Find the urine flow for one minute
            text: |
              The collection lasted @{60 * h} minutes.
              $$V = \frac{@{vol}}{@{60 * h}} = @{V}\ \text{mL/min}$$
          - title: Compare the urine with the plasma
            text: |
              Each milliliter of urine holds the creatinine from this many milliliters of plasma.
              $$\frac{U}{P} = \frac{@{U}}{@{P}} = @{U / P}$$
          - title: Find the plasma cleared each minute
            text: |
              Creatinine is filtered and only slightly secreted, so this is close to her GFR.
              $$C = @{U / P} \times @{V} = @{U * V / P}\ \text{mL/min}$$
        takeaway: Clearance is a volume of plasma for each minute, not a volume of urine.
      - id: glucose-spill
        title: Glucose in the urine
        skill: 1
        kind: chain
        variants:
          - {g: 120, P: 450, Tm: 375}
          - {g: 90, P: 500, Tm: 320}
          - {g: 110, P: 400, Tm: 300}
        let:
          load: g * P / 100
        prompt: |
          A patient with untreated diabetes has a plasma glucose of @{P} mg/dL and a GFR of @{g} mL/min. His tubules can reabsorb at most @{Tm} mg of glucose a minute. How fast does he lose glucose in his urine? (1 dL is 100 mL.)
        number:
          answer: load - Tm
          unit: mg/min
          slips:
            - value: load
              why: That is the filtered load. Saturated carriers still take back @{Tm} mg each minute.
            - value: P - Tm
              why: That subtracts a rate from a concentration. The concentration must be multiplied by the GFR.
        verify: near((answer + Tm) / g * 100, P)
        steps:
          - title: Find how fast glucose enters the tubules
            text: |
              It is freely filtered, so each milliliter of filtrate holds @{P / 100} mg.
              $$@{g} \times @{P / 100} = @{load}\ \text{mg/min}$$
          - title: Compare the load with the capacity
            text: |
              This is well above @{Tm} mg/min, so the carriers are saturated and work at their maximum.
          - title: Find what escapes them
            text: |
              No later segment can reabsorb glucose.
              $$@{load} - @{Tm} = @{load - Tm}\ \text{mg/min}$$
        takeaway: Glucose reaches the urine when its filtered load exceeds what the carriers can take back.
      - id: handling-of-a-drug
        title: What the tubules do to a drug
        skill: 2
        kind: chain
        variants:
          - {V: 2, Ui: 12, Pd: 0.02, Ud: 3}
          - {V: 2, Ui: 10, Pd: 0.05, Ud: 1}
          - {V: 1.5, Ui: 16, Pd: 0.04, Ud: 8}
        let:
          G: Ui * V / 0.2
          fl: G * Pd
          ex: Ud * V
        prompt: |
          A volunteer is given inulin and a freely filtered drug. Her urine flow is @{V} mL/min, and these concentrations are in mg/mL.

          | Substance | Plasma | Urine |
          |---|---|---|
          | Inulin | 0.2 | @{Ui} |
          | Drug | @{Pd} | @{Ud} |

          What is the net action of her tubules on the drug?
        choice:
          show: 'They @{it > 0 ? "secrete" : "reabsorb"} @{fix(abs(it), 1)} mg/min'
          right: {value: ex - fl}
          wrong:
            - value: fl - ex
              why: The direction is reversed. Excreting more than was filtered means secretion, and excreting less means reabsorption.
            - value: ex
              why: That is the whole rate of excretion, with no allowance for what was filtered.
            - value: -fl
              why: That is the whole filtered load. If it were all reabsorbed, none would reach the urine.
        verify: near((Ud * V - answer) / Pd, Ui * V / 0.2)
        steps:
          - title: Get the filtration rate from the inulin
            text: |
              Tubules leave inulin alone, so its clearance is the GFR.
              $$\frac{@{Ui} \times @{V}}{0.2} = @{G}\ \text{mL/min}$$
          - title: Find how much drug enters and leaves the tubules
            text: |
              The filtrate brings in $@{G} \times @{Pd} = @{fl}$ mg/min. The urine carries out $@{Ud} \times @{V} = @{ex}$ mg/min.
          - title: Assign the difference to the tubules
            text: |
              @{ex > fl ? "More" : "Less"} leaves than was filtered, so they @{ex > fl ? "secrete" : "reabsorb"}
              $$@{max(ex, fl)} - @{min(ex, fl)} = @{fix(abs(ex - fl), 1)}\ \text{mg/min}$$
        takeaway: Compare excretion with the filtered load to tell secretion from reabsorption.
      - id: sampling-the-tubule
        title: A sample from inside a tubule
        skill: 1
        kind: chain
        variants:
          - {where: late in a proximal tubule, r: 2.5, na: 140}
          - {where: at the start of a distal tubule, r: 5, na: 56}
          - {where: partway along a proximal tubule, r: 1.6, na: 140}
        let:
          left: na / 140 / r
        prompt: |
          Fluid is sampled @{where}. Its inulin concentration is @{r} times that of plasma. Its Na⁺ concentration is @{na} mM, and that of plasma is 140 mM.

          What percent of the filtered Na⁺ has been reabsorbed by this point?
        number:
          answer: 100 * (1 - left)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - na / 140)
              why: That compares concentrations only. Water has been reabsorbed too, so the sodium is in a smaller volume.
            - value: 100 * left
              why: That is the percent still in the tubule.
        verify: near(140 * (100 - answer) / (100 / r), na)
        steps:
          - title: Use the inulin to track the water
            text: |
              Inulin stays in the tubule, so it becomes concentrated only as water leaves. The fraction of the water remaining is
              $$\frac{1}{@{r}} = @{1 / r}$$
          - title: Find the fraction of the sodium remaining
            text: |
              The filtrate began at 140 mM, and amount is volume times concentration.
              $$@{1 / r} \times \frac{@{na}}{140} = @{left}$$
          - title: Take the rest as reabsorbed
            text: |
              Whatever is no longer in the tubule has returned to the blood.
              $$1 - @{left} = @{fix(100 * (1 - left), 1)}\%$$
        takeaway: A concentration in the tubule says little about reabsorption until you know how much water has left.
  - id: water-salt-and-acid
    title: Water, Salt and Acid
    cards:
      - title: One hormone for water, one for salt
        text: |
          A rise in plasma osmolarity, normally near 290 mOsm/L, releases **antidiuretic hormone** (ADH) from the pituitary. ADH lets water leave the collecting ducts, so the urine becomes scanty and concentrated. Without it, urine is plentiful and dilute.

          Low blood pressure or volume makes the kidneys release **renin**, which leads to angiotensin II and then **aldosterone**. Aldosterone makes the tubules reabsorb Na⁺ and secrete K⁺ and H⁺. Water follows the salt, so volume recovers and renin falls.
        figures:
          - alt: Urine osmolarity rises from about 50 mOsm/L with no ADH to a plateau near 1200, passing the osmolarity of plasma on the way.
            plot: |
              x 0..6 "ADH level" bare
              y 0..1200 "Urine (mOsm/L)" step=300
              axes height=120
              fn 50+1150*x^2/(x^2+3)
              hline 290 "plasma"
      - title: Reading blood gases
        text: |
          Blood pH depends on the ratio of bicarbonate to CO₂. Normal values are pH 7.35 to 7.45, PCO₂ 35 to 45 mmHg and HCO₃⁻ 22 to 26 mM.

          A low pH points to **acidosis** and a high pH to **alkalosis**. The cause is **respiratory** if the CO₂ explains the pH, and **metabolic** if the bicarbonate does.

          The other value then moves the **same way** to restore the ratio. Lungs begin to compensate in minutes, but kidneys take days. So pH 7.33 with HCO₃⁻ 17 and PCO₂ 33 is a metabolic acidosis.
    problems:
      - id: classify-blood-gas
        title: Naming an acid-base disturbance
        skill: 4
        variants:
          - {ph: '7.29', co: 26, bi: 12, key: mac}
          - {ph: '7.33', co: 65, bi: 33, key: rac}
          - {ph: '7.50', co: 48, bi: 36, key: mal}
          - {ph: '7.55', co: 25, bi: 21, key: ral}
        let:
          acid: key == "mac" or key == "rac"
          met: key == "mac" or key == "mal"
        prompt: |
          An arterial sample gives these results. What is the primary disturbance?

          | Measure | Patient | Normal |
          |---|---|---|
          | pH | @{ph} | 7.40 |
          | PCO₂ (mmHg) | @{co} | 40 |
          | HCO₃⁻ (mM) | @{bi} | 24 |
        choice:
          pick: key
          options:
            - id: mac
              text: Metabolic acidosis
              why: '@{acid ? "That needs a low bicarbonate, but this one is raised." : "The pH is high, so the primary problem is not an acidosis."}'
            - id: rac
              text: Respiratory acidosis
              why: '@{acid ? "That needs retained carbon dioxide, but this level is low." : "Retained carbon dioxide as the primary fault would lower the pH, and this pH is high."}'
            - id: mal
              text: Metabolic alkalosis
              why: '@{acid ? "Extra bicarbonate as the primary fault would raise the pH, and this pH is low." : "That needs a raised bicarbonate, but this one is low."}'
            - id: ral
              text: Respiratory alkalosis
              why: '@{acid ? "Overbreathing as the primary fault would raise the pH, and this pH is low." : "That needs a low level of carbon dioxide, but this one is raised."}'
        verify: 'p = 6.1 + log10(bi / (0.03 * co)); answer == (p < 7.4 ? (bi < 24 ? "mac" : "rac") : (bi > 24 ? "mal" : "ral"))'
        steps:
          - title: Start with the direction of the pH
            text: |
              Compensation does not overshoot, so a pH of @{ph} means that the primary problem is an @{acid ? "acidosis" : "alkalosis"}.
          - title: Find the value that pushes the pH that way
            text: |
              The @{co > 40 ? "high" : "low"} PCO₂ would @{co > 40 ? "lower" : "raise"} the pH, and the @{bi > 24 ? "high" : "low"} bicarbonate would @{bi > 24 ? "raise" : "lower"} it. The cause is therefore @{met ? "metabolic" : "respiratory"}.
          - title: Account for the other value
            text: |
              The change in @{met ? "carbon dioxide comes from altered breathing" : "bicarbonate comes from buffers and the kidneys"}. It limits the change in pH.
        takeaway: The primary disturbance is the one that explains the direction of the pH.
      - id: aldosterone-tumor
        title: Too much aldosterone
        skill: 3
        kind: chain
        prompt: |
          An adrenal tumor secretes aldosterone regardless of the body's needs. The kidneys are healthy. Which pattern of blood pressure, plasma K⁺ and plasma renin is expected?
        choice:
          right: High pressure, low K⁺, low renin
          wrong:
            - text: High pressure, low K⁺, high renin
              why: That fits aldosterone driven by renin. Here the hormone comes first, and the raised pressure suppresses renin.
            - text: High pressure, high K⁺, low renin
              why: Aldosterone does not retain every ion. It saves sodium while sending potassium into the urine.
            - text: Low pressure, high K⁺, high renin
              why: That is the pattern of too little aldosterone, with salt lost and potassium retained.
        steps:
          - title: Apply the hormone to the tubule
            text: |
              More Na⁺ is reabsorbed and more K⁺ is secreted, so plasma potassium tends to fall.
          - title: Follow the retained salt
            text: |
              Water stays with it. The extracellular volume expands, and blood pressure rises.
          - title: Let the kidneys sense the result
            text: |
              High pressure switches renin off. That would normally lower aldosterone, but the tumor does not depend on renin.
        takeaway: High aldosterone with low renin means that the adrenal gland is acting on its own.
      - id: urine-volume-and-adh
        title: Urine volume when ADH is replaced
        skill: 3
        variants:
          - {v: 9, u1: 80, u2: 600}
          - {v: 12, u1: 50, u2: 400}
          - {v: 8, u1: 100, u2: 500}
        prompt: |
          A patient who makes no ADH passes @{v} L of urine a day at @{u1} mOsm/L. An ADH-like drug raises her urine to @{u2} mOsm/L. Her diet, and so the solute that she excretes each day, is unchanged.

          How much **less** water does she lose in her urine each day?
        number:
          answer: v - v * u1 / u2
          decimals: 1
          unit: L
          slips:
            - value: v * u1 / u2
              why: That is her new urine volume, not the amount by which it has fallen.
        verify: near((v - answer) * u2, v * u1)
        steps:
          - title: Find the quantity that the drug leaves alone
            text: |
              ADH changes the water in the urine, not the daily solute. In mOsm, that stays at
              $$@{v} \times @{u1} = @{v * u1}$$
          - title: Find the water now needed to carry it
            text: |
              Each liter now holds @{u2} mOsm.
              $$\frac{@{v * u1}}{@{u2}} = @{v * u1 / u2}\ \text{L}$$
          - title: Compare the two volumes
            text: |
              The difference is reabsorbed from the collecting ducts.
              $$@{v} - @{v * u1 / u2} = @{fix(v - v * u1 / u2, 1)}\ \text{L}$$
        takeaway: For a fixed load of solute, urine volume is inversely proportional to urine concentration.
      - id: water-deprivation-test
        title: Finding the cause of dilute urine
        skill: 3
        kind: chain
        variants:
          - {a: 90, b: 120, c: 600, key: cen, dep: 'The urine stays far more dilute than plasma, so either ADH is missing or the kidneys ignore it.', inj: 'The urine becomes five times as concentrated, so the kidneys can respond.', res: 'What was missing was the hormone itself.'}
          - {a: 100, b: 130, c: 140, key: neph, dep: 'The urine hardly changes, so the ADH system has failed at some point.', inj: 'Supplying the hormone makes almost no difference.', res: 'The fault is in the target, the collecting ducts.'}
          - {a: 80, b: 680, c: 700, key: drink, dep: 'The urine becomes much more concentrated than plasma, so ADH is both released and obeyed.', inj: 'Extra hormone adds little, because his own is already acting fully.', res: 'The dilute urine was the correct response to a large intake of water.'}
        prompt: |
          A man passes 8 L of urine a day. Its osmolarity is measured at the start, after supervised hours without water, and then after an injection of ADH. Plasma is near 290 mOsm/L. What is the cause?
        figures:
          - alt: Urine osmolarity is @{a} mOsm/L at the start, @{b} without water and @{c} after ADH.
            plot: |
              categories "Start" "No water" "ADH"
              y 0..800 "Urine (mOsm/L)" step=200
              bars @{a} @{b} @{c} values
        choice:
          pick: key
          options:
            - id: cen
              text: He releases too little ADH
              why: Then the urine would stay dilute without water and concentrate sharply after the injection.
            - id: neph
              text: His kidneys ignore ADH
              why: Kidneys that ignored the hormone could not make urine twice as concentrated as plasma, as his do.
            - id: drink
              text: He drinks too much water
              why: Then withholding water would have been enough to concentrate the urine.
            - id: much
              text: He releases too much ADH
              why: Excess ADH gives a small volume of concentrated urine, the opposite of his starting state.
        steps:
          - title: See whether his own system can save water
            text: |
              Going without water should release ADH. @{dep}
          - title: See what the injection adds
            text: |
              @{inj}
          - title: Draw the two results together
            text: |
              @{res}
        takeaway: Giving a hormone separates a failure to make it from a failure to respond to it.
      - id: losing-compensation
        title: When a ventilator takes over
        skill: 4
        kind: chain
        variants:
          - {ph: 7.26, co: 23}
          - {ph: 7.32, co: 30}
          - {ph: 7.29, co: 26}
        let:
          r: 10^(ph - 6.1)
          bi: 0.03 * co * r
        prompt: |
          A patient with ketoacidosis is breathing deeply, with a pH of @{ph} and a PCO₂ of @{co} mmHg. A ventilator is then set so that her PCO₂ becomes a "normal" 40 mmHg.
          $$\text{pH} = 6.1 + \log_{10}\frac{B}{0.03\,P}$$
          Here $B$ is bicarbonate in mM and $P$ is PCO₂ in mmHg. If her bicarbonate does not change, what is her new pH?
        number:
          answer: 6.1 + log10(bi / 1.2)
          decimals: 2
          slips:
            - value: 6.1 + log10(24 / 1.2)
              why: That uses a normal bicarbonate of 24 mM. Hers has been used up in buffering the ketoacids.
            - value: ph + log10(40 / co)
              why: Carbon dioxide forms acid, so raising it lowers the pH.
        verify: near(10^(ph - answer), 40 / co)
        steps:
          - title: Recover her bicarbonate from the first sample
            text: |
              Her pH is @{fix(ph - 6.1, 2)} above 6.1, so the fraction in the equation is $10^{@{fix(ph - 6.1, 2)}} \approx @{fix(r, 2)}$. In mM,
              $$@{fix(r, 2)} \times 0.03 \times @{co} \approx @{fix(bi, 2)}$$
          - title: Put in the new carbon dioxide
            text: |
              The denominator becomes $0.03 \times 40 = 1.2$.
              $$6.1 + \log_{10}\left(\frac{@{fix(bi, 2)}}{1.2}\right) \approx @{fix(6.1 + log10(bi / 1.2), 2)}$$
          - title: Interpret the change
            text: |
              Her low PCO₂ was compensation for a metabolic acidosis. Taking it away makes the blood much more acidic.
        takeaway: Blood pH follows the ratio of bicarbonate to carbon dioxide, so a normal value of just one can be harmful.
  - id: digestion-and-absorption
    title: Digestion and Absorption
    cards:
      - title: Break it down, then carry it in
        text: |
          Amylase cuts starch into short chains, and enzymes on the intestinal lining release single sugars. Lactase, for example, splits lactose into glucose and galactose. Proteases cut proteins into amino acids and small peptides.

          Glucose and many amino acids enter the lining cells **together with Na⁺**, using the gradient made by the sodium pump. They leave in the portal blood for the liver. Water follows absorbed solute. Sugar that is not absorbed holds water in the gut, and bacteria in the colon ferment it to gas.
      - title: Fat takes another route
        text: |
          **Bile salts** from the liver break fat into small droplets, but they digest nothing. Pancreatic **lipase** splits the triglyceride, and bile salts then ferry the products to the lining in **micelles**. Vitamins A, D, E and K ride with them.

          The cells rebuild triglyceride and export it in **chylomicrons**, which enter the lymph. Bile salts are recovered at the end of the ileum. Bile also carries the pigment that makes stool brown.
      - title: Acid, and then alkali
        text: |
          The stomach's **parietal cells** secrete acid, which activates pepsin. They also make **intrinsic factor**, without which the ileum absorbs very little vitamin B₁₂. The hormone **gastrin** stimulates acid secretion, and acid in turn inhibits gastrin.

          The **pancreas** supplies enzymes for starch, protein and fat. It also supplies bicarbonate, since those enzymes need a nearly neutral pH. Its proteases are released in inactive forms and switched on in the intestine.
    problems:
      - id: route-of-fat
        title: From butter to the bloodstream
        skill: 5
        kind: recall
        prompt: |
          Follow one triglyceride molecule from a droplet in the small intestine. Put its stages in order.
        order:
          - text: Lipase splits off fatty acids
            why: Whole triglyceride cannot be absorbed.
          - text: Micelles carry the pieces to the lining
            why: The products dissolve poorly in water and need bile salts to ferry them.
          - text: Triglyceride is rebuilt inside a cell
            why: The pieces must have crossed the membrane before they are rejoined.
          - text: A chylomicron enters a lymph vessel
            why: The rebuilt fat is exported in particles too large for blood capillaries.
          - text: The fat reaches a vein near the neck
            why: Lymph drains into the blood there, bypassing the portal vein.
        steps:
          - title: Make the molecule able to cross a membrane
            text: |
              Lipase cuts it into fatty acids and a monoglyceride. Micelles bring these through the watery layer over the cells.
          - title: Package it for export
            text: |
              The cell rebuilds the triglyceride and coats it with protein and phospholipid.
          - title: Find a vessel that the package can enter
            text: |
              Only lymph vessels have wide enough gaps, and they empty into the large veins.
        takeaway: Most dietary fat reaches the blood through the lymph, without passing through the liver on the way.
      - id: rehydration-drink
        title: Why a rehydration drink contains sugar
        skill: 5
        prompt: |
          A child with cholera absorbs little from a drink of salt water. When some glucose is added to the same drink, she absorbs much more of both the salt and the water. Why?
        choice:
          right: Na⁺ enters on a carrier that also needs glucose
          wrong:
            - text: Glucose in the gut pushes water into the blood
              why: Solute that stays in the gut draws water toward itself. The glucose helps only by being absorbed.
            - text: Glucose fuels a pump that moves water directly
              why: There is no ATP-driven water pump. Water follows the solute that is absorbed.
            - text: Glucose makes the pancreas release more enzymes
              why: Salt, water and glucose need no digestion, so enzymes would make no difference.
        steps:
          - title: Recall how glucose enters the lining
            text: |
              Its carrier moves glucose and Na⁺ together, and it works only when both are bound. Cholera leaves this carrier intact.
          - title: See what that does for the salt
            text: |
              Adding glucose opens an extra route for sodium, and chloride follows the charge.
          - title: Follow the water
            text: |
              Solute builds up on the blood side of the lining, and water follows by osmosis.
        takeaway: The gut absorbs water by absorbing solute.
      - id: losing-parietal-cells
        title: A stomach without parietal cells
        skill: 6
        kind: chain
        prompt: |
          Over several years, an autoimmune disease destroys a woman's parietal cells. The cells that make gastrin are spared. What happens to the pH in her stomach, her plasma gastrin and her absorption of vitamin B₁₂?
        choice:
          right: pH up, gastrin up, B₁₂ down
          wrong:
            - text: pH up, gastrin down, B₁₂ down
              why: Acid inhibits gastrin, so losing the acid releases the brake on it.
            - text: pH up, gastrin up, B₁₂ normal
              why: The vitamin is absorbed in the ileum, but it needs intrinsic factor from the parietal cells.
            - text: pH down, gastrin up, B₁₂ down
              why: Gastrin has no parietal cells left to stimulate, and less acid means a higher pH.
        steps:
          - title: List what the lost cells made
            text: |
              Parietal cells secrete both acid and intrinsic factor.
          - title: Remove each product
            text: |
              Without acid, the pH rises. Without intrinsic factor, the ileum takes up very little B₁₂.
          - title: Follow the feedback
            text: |
              Acid normally turns gastrin off. With none, gastrin climbs, although it can no longer restore the acid.
        takeaway: When a secretion is lost, the hormone that normally calls for it rises.
      - id: two-sugar-tests
        title: Cramps after drinking milk
        skill: 5
        kind: chain
        prompt: |
          A man gets cramps and diarrhea from milk. He drinks 50 g of lactose one day, and 50 g of a mixture of glucose and galactose on another.

          Hydrogen, which only gut bacteria make, rises in his breath after the lactose but not after the mixture. Which step is failing?
        figures:
          - alt: After the mixture, blood glucose rises from 85 to 135 mg/dL and falls back within two hours. After lactose, it stays near 85 mg/dL.
            plot: |
              x 0..120 "Time (min)" step=30
              y 60..160 "Blood glucose (mg/dL)" step=20
              curve 0,85 20,115 45,135 80,108 120,90 "Mixture" at=45
              curve 0,85 45,88 120,84 "Lactose" dashed at=45
        choice:
          right: Splitting a sugar at the intestinal lining
          wrong:
            - text: Carrying single sugars into the lining cells
              why: His blood glucose rises when the sugars are given already split, so the carriers work.
            - text: Secreting amylase from the pancreas
              why: Amylase acts on starch. It plays no part in digesting lactose.
            - text: Releasing insulin after a sugary drink
              why: Too little insulin would make blood glucose rise further, not stay flat.
        steps:
          - title: Work out where the lactose went
            text: |
              It did not reach the blood as glucose. The hydrogen shows that it reached the bacteria of the colon instead.
          - title: Use the second drink as a bypass
            text: |
              Glucose and galactose are the two halves of lactose. He absorbs them normally.
          - title: Find the step that differs between the drinks
            text: |
              Only lactose needs to be split, so he lacks lactase. The unabsorbed sugar holds water in the gut and causes the diarrhea.
        takeaway: If the products are absorbed but the whole nutrient is not, the fault is in digestion.
      - id: cause-of-fatty-stool
        title: Why fat is not being absorbed
        skill: 6
        kind: chain
        variants:
          - {tg: poor, fa: normal, su: normal, key: pan, lin: 'The sugar is absorbed normally, so the lining is healthy.', fat: 'Fatty acids are absorbed, so micelles form. Only the fat that must be split is lost, which points to lipase.'}
          - {tg: poor, fa: poor, su: normal, key: bile, lin: 'The sugar gets in as usual, so there is enough working surface.', fat: 'Even fat that is already split is lost, so supplying lipase would not help. The missing step is transport in micelles.'}
          - {tg: poor, fa: poor, su: poor, key: wall, lin: 'Even this is poorly absorbed, so the lining itself is at fault.', fat: 'Both fats must cross the same lining, so one fault explains all three results.'}
        prompt: |
          A patient has greasy stools and is losing weight. Three test meals are given.

          | Test meal | Absorption |
          |---|---|
          | Triglyceride | @{tg} |
          | Long-chain fatty acids | @{fa} |
          | A single sugar | @{su} |

          A lack of which one of these explains all the results?
        choice:
          pick: key
          options:
            - id: pan
              text: Pancreatic enzymes
              why: Free fatty acids need no enzyme, so they would still be absorbed.
            - id: bile
              text: Bile salts
              why: '@{key == "pan" ? "Without micelles, the free fatty acids would be poorly absorbed too." : "That would explain the two fats, but a sugar dissolves in water and needs no bile."}'
            - id: wall
              text: Intestinal villi
              why: A loss of absorbing surface would affect the sugar as well.
            - id: acid
              text: Stomach acid
              why: Fat is digested and absorbed at a nearly neutral pH in the intestine, so it does not depend on acid.
        steps:
          - title: List what each test meal needs
            text: |
              The sugar needs only the lining. Fatty acids need bile salts as well. Triglyceride needs the lining, bile salts and lipase.
          - title: Start with the meal that needs least
            text: |
              @{lin}
          - title: Bring in the two fats
            text: |
              @{fat}
        takeaway: Fat absorption needs lipase to split it, bile to carry it and a lining to take it in.
