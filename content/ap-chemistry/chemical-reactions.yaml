skills:
  - Tell physical from chemical changes by evidence and by particles
  - Write balanced molecular and net ionic equations
  - Find the limiting reactant, the yield and what is left over
  - Get an unknown amount from a titration
  - Follow a proton transfer and name the conjugate pairs
  - Assign oxidation numbers and balance redox equations
lessons:
  - id: changes-and-equations
    title: Changes and Their Equations
    cards:
      - title: What makes a change chemical
        text: |
          A **physical** change, such as melting, alters the attractions between particles but leaves the same substance. A **chemical** change breaks or forms bonds to give substances with new compositions and properties.

          Bubbles, heat or a new color are only hints, since boiling gives bubbles too. The real test is whether the starting substance is still there. Dissolving a salt sits on the border: ionic bonds give way to ion–dipole forces, but evaporation returns the salt.
      - title: An equation shows what changes
        text: |
          A balanced equation conserves every kind of atom and the total charge. Change coefficients, never subscripts, and balance a lone element last.

          To burn C₂H₆, the carbon needs 2 CO₂ and the hydrogen needs 3 H₂O. They hold 7 O atoms, or 3.5 O₂, so double everything.
          $$\begin{gathered} \ce{2C2H6 + 7O2} \\ \ce{-> 4CO2 + 6H2O} \end{gathered}$$
          Coefficients give the ratio that reacts. Leftover reactant does not appear.
      - title: Net ionic equations
        text: |
          Write dissolved salts, strong acids and strong bases as separate ions. Keep solids, gases, water and **weak** acids whole. Then cancel the **spectator ions**, which are the same on both sides.

          Salts of Na⁺, K⁺, NH₄⁺ and NO₃⁻ are soluble. So if mixing AgNO₃(aq) with K₂CrO₄(aq) gives a solid, it cannot be KNO₃.
          $$\ce{2Ag+ + CrO4^2- -> Ag2CrO4(s)}$$
          The spectators stay dissolved, and like all free ions they let the solution conduct.
    problems:
      - id: what-is-overcome
        title: What each process pulls apart
        skill: 1
        prompt: |
          Match each process to the main attraction that must be overcome in the starting substance.
        match:
          - left: I₂(s) → I₂(g)
            right: Dispersion forces
            why: Whole nonpolar molecules separate, which is a physical change.
          - left: I₂(g) → 2 I(g)
            right: Covalent bonds
            why: The molecule itself splits, which is a chemical change.
          - left: H₂O(l) → H₂O(g)
            right: Hydrogen bonds
            why: The molecules leave one another with their O–H bonds intact.
          - left: KI(s) → KI(aq)
            right: Ionic bonds
            why: K⁺ and I⁻ leave the lattice and are surrounded by water.
        steps:
          - title: Check whether any molecule comes apart
            text: |
              Only in I₂ → 2 I do atoms that shared electrons separate. That process breaks covalent bonds.
          - title: Name the forces between the intact molecules
            text: |
              Subliming iodine and boiling water leave the molecules whole. Nonpolar I₂ is held by dispersion forces, and water mainly by hydrogen bonds.
          - title: Identify the particles in the salt
            text: |
              KI has no molecules. Dissolving it pulls oppositely charged ions away from each other.
        takeaway: Compare the particles before and after to see whether bonds or only intermolecular forces were overcome.
      - id: oxygen-coefficient
        title: Balancing the combustion of an oxygen-containing fuel
        skill: 2
        variants:
          - {f: C₃H₇OH, c: 3, h: 8, o: 1}
          - {f: C₃H₅(OH)₃, c: 3, h: 8, o: 3}
          - {f: C₄H₉COOH, c: 5, h: 10, o: 2}
        let:
          need: 2 * c + h / 2
        prompt: |
          The compound @{f} burns completely in O₂ to form CO₂ and H₂O. When the equation is balanced with the smallest whole-number coefficients, what is the coefficient of O₂?
        number:
          answer: need - o
          slips:
            - value: 'mod(need, 2) == 0 ? need / 2 : need'
              why: That takes all the oxygen from O₂, but the fuel brings some of its own.
            - value: (need - o) / 2
              why: That balances one molecule of fuel, but it is not a whole number. Every coefficient must be doubled.
        verify: near(2 * (12 * c + h + 16 * o) + 32 * answer, 2 * c * 44 + h * 18) and mod(answer, 2) == 1
        steps:
          - title: Balance carbon and hydrogen for one molecule of fuel
            text: |
              The fuel has @{c} C atoms and @{h} H atoms in all, so it gives @{c} CO₂ and @{h / 2} H₂O.
          - title: Find the oxygen that must come from O₂
            text: |
              The products hold $2 \times @{c} + @{h / 2} = @{need}$ O atoms. The fuel supplies @{o}, which leaves @{need - o} atoms, or @{(need - o) / 2} O₂.
          - title: Clear the fraction
            text: |
              Double every coefficient. Then 2 @{f} and @{need - o} O₂ give @{2 * c} CO₂ and @{h} H₂O, with @{2 * need} O atoms on each side.
        takeaway: Balance oxygen last, and remember any that the fuel already contains.
      - id: evidence-of-reaction
        title: Deciding whether heating changed a substance
        skill: 1
        prompt: |
          A student heats a pure white solid in an open dish. It turns to a liquid that bubbles, and on cooling a white solid remains. Which further observation would be the best evidence that a **chemical** change took place?
        choice:
          right: The final solid melts 300 °C higher than the original
          wrong:
            - text: The final solid has less mass than the original did
              why: Part of the liquid could simply have boiled away from the open dish.
            - text: The sample absorbed energy while it was bubbling
              why: Boiling absorbs energy too, so this does not separate the two kinds of change.
            - text: The final solid is one lump, but the original was a powder
              why: Any powder that melts and freezes again forms a lump of the same substance.
        steps:
          - title: State the two competing explanations
            text: |
              Either the solid melted, partly boiled and froze again, or it decomposed into a gas and a different solid.
          - title: Set aside what both would produce
            text: |
              Both absorb energy, both lose mass as gas escapes, and both can change the solid's shape.
          - title: Look for a property that identifies a substance
            text: |
              A melting point does not depend on the size or shape of a sample. A very different one means that a different substance is in the dish.
        takeaway: Good evidence of a reaction is something that no phase change could explain.
      - id: equation-from-particles
        title: An equation from before and after pictures
        skill: 2
        kind: chain
        prompt: |
          The boxes show a mixture before and after a reaction. Large circles are atoms of X, and small circles are atoms of Y. Which balanced equation best represents the reaction?
        figures:
          - alt: Before, there are 2 X₂ molecules and 3 Y₂ molecules. After, there are 2 molecules that each have two X atoms and one Y atom, and 2 Y₂ molecules.
            diagram: |
              height 150
              rect 0,0 4.4,4 gray
              rect 5.6,0 10,4 gray
              arrow 4.55,2 5.45,2 white
              text 2.2,-0.5 "Before"
              text 7.8,-0.5 "After"
              circle 0.8,3.1 0.38 blue fill
              circle 1.56,3.1 0.38 blue fill
              circle 2.8,0.8 0.38 blue fill
              circle 3.56,0.8 0.38 blue fill
              circle 3.2,3.2 0.22 orange fill
              circle 3.64,3.2 0.22 orange fill
              circle 0.9,0.8 0.22 orange fill
              circle 0.9,1.24 0.22 orange fill
              circle 2.2,2 0.22 orange fill
              circle 2.64,2 0.22 orange fill
              circle 6.3,3.1 0.38 blue fill
              circle 6.9,3.1 0.22 orange fill
              circle 7.5,3.1 0.38 blue fill
              circle 8.1,0.9 0.38 blue fill
              circle 8.7,0.9 0.22 orange fill
              circle 9.3,0.9 0.38 blue fill
              circle 9,2.6 0.22 orange fill
              circle 9,3.04 0.22 orange fill
              circle 6.3,1.4 0.22 orange fill
              circle 6.74,1.4 0.22 orange fill
        choice:
          right: 2 X₂ + Y₂ → 2 X₂Y
          wrong:
            - text: 2 X₂ + 3 Y₂ → 2 X₂Y
              why: That lists everything present at the start. Two of the Y₂ molecules never react, so Y does not balance.
            - text: X₂ + 2 Y₂ → 2 XY₂
              why: That is balanced, but each product molecule shown has two large X atoms and one small Y atom.
            - text: 2 X₂ + 3 Y₂ → 2 X₂Y₃
              why: That puts every starting atom into the product, but four Y atoms are still present as Y₂.
        steps:
          - title: Take stock of each box
            text: |
              Before, there are 2 X₂ and 3 Y₂. After, there are 2 X₂Y and 2 Y₂.
          - title: Remove what did not change
            text: |
              Two Y₂ molecules are left over, so only $3 - 2 = 1$ reacted. Both X₂ molecules were used.
          - title: Write the change and check the atoms
            text: |
              There are four X atoms and two Y atoms on each side.
              $$\ce{2X2 + Y2 -> 2X2Y}$$
        takeaway: An equation records the particles that reacted, not all the particles that were present.
      - id: weak-acid-on-solid
        title: Net ionic equation for dissolving a deposit
        skill: 2
        kind: chain
        prompt: |
          A deposit of solid Mg(OH)₂ dissolves in a solution of formic acid, a weak acid written here as HA. The salt that forms is soluble. Which are the **reactants** in the balanced net ionic equation?
        choice:
          right: Mg(OH)₂(s) + 2 HA(aq)
          wrong:
            - text: Mg(OH)₂(s) + 2 H⁺(aq)
              why: That suits a strong acid. A weak acid is present mostly as whole molecules.
            - text: OH⁻(aq) + HA(aq)
              why: That treats the base as already dissolved. Magnesium starts in a solid and ends in solution, so it is no spectator.
            - text: OH⁻(aq) + H⁺(aq)
              why: That suits a strong acid and a dissolved strong base, and neither is present here.
        steps:
          - title: Write each reactant as it mostly exists
            text: |
              Mg(OH)₂ is a solid, so it stays whole. Formic acid is weak, so nearly all of it is un-ionized HA.
          - title: Write the products and balance
            text: |
              Each of the two hydroxides takes a proton from one HA. The soluble salt is written as ions.
              $$\begin{gathered} \ce{Mg(OH)2(s) + 2HA(aq)} \\ \ce{-> Mg^2+ + 2A- + 2H2O} \end{gathered}$$
          - title: Look for spectators
            text: |
              No species appears in the same form on both sides, so nothing cancels. The charge is zero on each side.
        takeaway: Only strong electrolytes that are already dissolved are written as separate ions.
      - id: conductivity-vanishes
        title: A mixture that stops conducting
        skill: 2
        kind: chain
        prompt: |
          Each 0.010 M solution below is added to its own equal volume of 0.010 M Ba(OH)₂. Which one leaves a mixture that barely conducts electricity?

          BaSO₄ and Mg(OH)₂ are nearly insoluble. All the other possible ionic products are soluble.
        choice:
          right: MgSO₄(aq)
          wrong:
            - text: Na₂SO₄(aq)
              why: BaSO₄ precipitates, but Na⁺ and OH⁻ stay dissolved and carry current.
            - text: MgCl₂(aq)
              why: Mg(OH)₂ precipitates, but Ba²⁺ and Cl⁻ stay dissolved and carry current.
            - text: HNO₃(aq)
              why: The acid turns half of the OH⁻ into water, but the rest remains, along with Ba²⁺ and NO₃⁻.
        steps:
          - title: Say what low conductivity requires
            text: |
              Any dissolved ion carries current, spectators included. All four kinds of ion in the mixture must be removed.
          - title: Find a partner for each ion of the base
            text: |
              Sulfate removes Ba²⁺, and Mg²⁺ removes OH⁻. Only MgSO₄ supplies both partners.
              $$\ce{Ba^2+ + SO4^2- -> BaSO4(s)}$$
              $$\ce{Mg^2+ + 2OH- -> Mg(OH)2(s)}$$
          - title: Check that nothing is in excess
            text: |
              Equal volumes hold equal moles of the two compounds. That gives one sulfate for each Ba²⁺ and two OH⁻ for each Mg²⁺, exactly as needed.
        takeaway: Spectator ions vanish from a net ionic equation, but not from the solution.
  - id: stoichiometry-and-titration
    title: Stoichiometry and Titration
    cards:
      - title: One reactant runs out first
        text: |
          Divide each reactant's moles by its coefficient. The smallest result marks the **limiting reactant**, which sets every other change.
          $$\ce{N2 + 3H2 -> 2NH3}$$

          | Moles | N₂ | H₂ | NH₃ |
          |---|---|---|---|
          | Before | 2 | 3 | 0 |
          | Change | −1 | −3 | +2 |
          | After | 1 | 0 | 2 |

          Collecting only 1.5 mol of NH₃ would be a **percent yield** of $1.5/2 = 75\%$. For gases at a fixed volume and temperature, the table works with partial pressures too.
      - title: A titration counts moles with a buret
        text: |
          At the **equivalence point**, the titrant added is exactly enough to react with the sample. Its volume is the final buret reading minus the initial one. Molarity times milliliters gives millimoles, and the equation's ratio converts them to the sample's.

          If 10.0 mL of Ba(OH)₂ takes 16.0 mL of 0.100 M HCl, the acid is 1.60 mmol. Each Ba(OH)₂ needs two HCl, so the base is
          $$\frac{1.60}{2 \times 10.0} = 0.0800\ \text{M}$$
      - title: Follow an error through the calculation
        text: |
          The calculated amount of sample is proportional to the titrant volume **recorded**. So ask whether a mistake changes that volume.

          Overshooting the end point records too much titrant, and the result is too high. Spilling some of the measured sample means that less titrant is needed, and the result is too low. Extra water in the flask changes no moles, and so has no effect.
    problems:
      - id: diprotic-titration
        title: Concentration from buret readings
        skill: 4
        variants:
          - {Va: 20.00, c: 0.150, r1: 2.40, r2: 34.40}
          - {Va: 25.00, c: 0.200, r1: 5.15, r2: 27.65}
          - {Va: 10.00, c: 0.125, r1: 3.70, r2: 29.30}
        let:
          V: r2 - r1
          n: c * V
        prompt: |
          A @{Va} mL sample of oxalic acid is titrated with @{c} M NaOH.
          $$\begin{gathered} \ce{H2C2O4 + 2OH-} \\ \ce{-> C2O4^2- + 2H2O} \end{gathered}$$
          The buret reads @{r1} mL at the start and @{r2} mL when this reaction is complete. What was the concentration of the acid?
        number:
          answer: n / 2 / Va
          significant: 3
          unit: M
          slips:
            - value: n / Va
              why: That assumes a one-to-one ratio, but each acid molecule uses two OH⁻ ions.
            - value: c * r2 / 2 / Va
              why: That takes the final reading as the volume added. The buret did not start at zero.
        verify: near(r1 + 2 * answer * Va / c, r2)
        steps:
          - title: Find the amount of base delivered
            text: |
              The buret released $@{r2} - @{r1} = @{fix(V, 2)}$ mL.
              $$@{c} \times @{fix(V, 2)} = @{fix(n, 2)}\ \text{mmol}$$
          - title: Convert to the amount of acid
            text: |
              It takes two OH⁻ ions to neutralize one H₂C₂O₄.
              $$\frac{@{fix(n, 2)}}{2} = @{fix(n / 2, 2)}\ \text{mmol}$$
          - title: Divide by the sample's own volume
            text: |
              The question is about the acid before any titrant diluted it.
              $$\frac{@{fix(n / 2, 2)}\ \text{mmol}}{@{Va}\ \text{mL}} = @{sig(n / 2 / Va, 3)}\ \text{M}$$
        takeaway: At the equivalence point, the moles are in the ratio of the equation, which is not always one to one.
      - id: aluminum-chloride-yield
        title: Percent yield from two reactant masses
        skill: 3
        kind: chain
        variants:
          - {a: 7.02, c: 21.3, got: 20.0}
          - {a: 13.5, c: 42.6, got: 32.0}
          - {a: 4.86, c: 14.2, got: 16.0}
        let:
          nA: a / 27
          nC: c / 71
          th: nC * 2 / 3 * 133.5
        prompt: |
          $$\ce{2Al + 3Cl2 -> 2AlCl3}$$
          A chemist heats @{a} g of Al (27.0 g/mol) with @{c} g of Cl₂ (71.0 g/mol) and collects @{got} g of AlCl₃ (133.5 g/mol). What is the percent yield?
        choice:
          show: '@{fix(it, 0)}%'
          right: {value: 100 * got / th}
          wrong:
            - value: 100 * got / (nA * 133.5)
              why: That takes Al as limiting because there is less of it by mass. The Cl₂ runs out first.
            - value: 100 * got / (a + c)
              why: That compares the product with all the starting mass, including aluminum that could not react.
            - value: 100 * got / (nC * 1.5 * 133.5)
              why: That turns the mole ratio over. Three Cl₂ give two AlCl₃.
        verify: near(got / (answer / 100), min(a / (27 / 133.5), c / (106.5 / 133.5)))
        steps:
          - title: Convert both reactants to moles
            text: |
              The equation compares moles. There are $@{a}/27.0 = @{fix(nA, 3)}$ mol of Al and $@{c}/71.0 = @{fix(nC, 3)}$ mol of Cl₂.
          - title: Find which one runs out
            text: |
              Using all the Al would take $1.5 \times @{fix(nA, 3)} = @{fix(1.5 * nA, 3)}$ mol of Cl₂. There is less than that, so Cl₂ is limiting.
          - title: Find the most product possible
            text: |
              Three moles of Cl₂ give two of AlCl₃.
              $$\tfrac23(@{fix(nC, 3)})(133.5) = @{fix(th, 1)}\ \text{g}$$
          - title: Compare the collected mass with that
            text: |
              Percent yield is the actual mass over the theoretical mass.
              $$\frac{@{got}}{@{fix(th, 1)}} \approx @{fix(100 * got / th, 0)}\%$$
        takeaway: A theoretical yield comes from the limiting reactant, which need not be the one with less mass.
      - id: titration-error
        title: Why a titration came out wrong
        skill: 4
        kind: chain
        variants:
          - {got: 0.108, key: buret, side: high, vol: more}
          - {got: 0.093, key: pipet, side: low, vol: less}
        prompt: |
          A student pipets 25.00 mL of 0.100 M HCl into a flask and titrates it with NaOH of known concentration from a buret. From the data, the student calculates that the acid is @{got} M. Which of these could explain the result?
        choice:
          pick: key
          options:
            - id: buret
              text: The buret was wet with water when filled
              why: That dilutes the base, so more of it is needed and the acid seems more concentrated than it is.
            - id: pipet
              text: The pipet was wet with water when filled
              why: That delivers fewer moles of acid, so less base is needed and the acid seems more dilute than it is.
            - id: flask
              text: The flask was wet with water at the start
              why: The acid is measured before it meets that water, so the flask holds the same moles of it.
            - id: rinse
              text: The flask's walls were rinsed down partway
              why: Rinsing adds only water, which changes neither the moles of acid nor the base needed.
        steps:
          - title: Work back to the measurement
            text: |
              The calculated concentration is proportional to the volume of NaOH recorded. The result is too @{side}, so @{vol} base was used than should have been.
          - title: Set aside water that changes no moles
            text: |
              Once the acid has been measured out, adding water to the flask leaves the same amount of HCl to neutralize.
          - title: Follow water that gets in before a measurement
            text: |
              Water in the buret dilutes the base, so more is needed. Water in the pipet replaces some of the acid, so less is needed. The wet @{key} fits.
        takeaway: Stray water matters only if it dilutes a solution before that solution's volume is measured.
      - id: ion-left-after-precipitation
        title: What stays dissolved after a precipitation
        skill: 3
        kind: chain
        variants:
          - {V1: 40.0, c1: 0.10, V2: 60.0, c2: 0.30}
          - {V1: 20.0, c1: 0.15, V2: 30.0, c2: 0.40}
          - {V1: 50.0, c1: 0.20, V2: 150.0, c2: 0.20}
        let:
          p: V1 * c1
          q: V2 * c2
          V: V1 + V2
        prompt: |
          A student mixes @{V1} mL of @{c1} M Pb(NO₃)₂ with @{V2} mL of @{c2} M KI, and PbI₂ precipitates. Assume that the reaction goes to completion and the volumes add. What is the concentration of I⁻ left in solution?
        choice:
          show: '@{sig(it, 2)} M'
          right: {value: (q - 2 * p) / V}
          wrong:
            - value: (q - p) / V
              why: That removes one I⁻ for each Pb²⁺, but PbI₂ takes two.
            - value: (q - 2 * p) / V2
              why: That divides by the volume of the KI solution alone. The leftover ions spread through the whole mixture.
            - value: q / V
              why: That allows for dilution only. It is the concentration of the spectator K⁺.
        verify: near(answer * (V1 + V2) + 2 * V1 * c1, V2 * c2)
        steps:
          - title: Count the reacting ions
            text: |
              There are $@{V1} \times @{c1} = @{fix(p, 1)}$ mmol of Pb²⁺ and $@{V2} \times @{c2} = @{fix(q, 1)}$ mmol of I⁻.
          - title: Let the limiting ion react
            text: |
              $$\ce{Pb^2+ + 2I- -> PbI2(s)}$$
              All of the lead needs only @{fix(2 * p, 1)} mmol of iodide, so iodide is left over.
              $$@{fix(q, 1)} - @{fix(2 * p, 1)} = @{fix(q - 2 * p, 1)}\ \text{mmol}$$
          - title: Divide by the volume of the mixture
            text: |
              The two solutions together make @{fix(V, 1)} mL.
              $$\frac{@{fix(q - 2 * p, 1)}\ \text{mmol}}{@{fix(V, 1)}\ \text{mL}} = @{sig((q - 2 * p) / V, 2)}\ \text{M}$$
        takeaway: Do the reaction in moles, and return to concentration with the total volume.
      - id: pressure-after-reaction
        title: Total pressure after gases react
        skill: 3
        kind: chain
        variants:
          - {a: 0.80, b: 0.70}
          - {a: 1.20, b: 1.00}
          - {a: 0.60, b: 0.50}
        prompt: |
          $$\ce{2CO(g) + O2(g) -> 2CO2(g)}$$
          A rigid vessel holds CO at a partial pressure of @{a} atm and O₂ at @{b} atm. A spark makes the reaction go to completion. What is the total pressure once the vessel returns to its starting temperature?
        choice:
          show: '@{fix(it, 2)} atm'
          right: {value: a + b - a / 2}
          wrong:
            - value: a
              why: That is the CO₂ alone. The unreacted O₂ still exerts pressure.
            - value: a + b
              why: Mass is conserved, but the number of molecules is not. Every three that react become two.
            - value: (a + b) * 2 / 3
              why: That shrinks the whole mixture by three to two, as if none of it were left over.
        verify: 'extent = min(a / 2, b); near(answer, sum([a, b, 0] + extent * [-2, -1, 2]))'
        steps:
          - title: Treat the pressures as amounts
            text: |
              At a fixed volume and temperature, each partial pressure is proportional to moles, so the coefficients apply to pressures directly.
          - title: Find the limiting gas
            text: |
              All of the CO needs only $@{a}/2 = @{fix(a / 2, 2)}$ atm of O₂. So CO runs out, although there is more of it, and $@{b} - @{fix(a / 2, 2)} = @{fix(b - a / 2, 2)}$ atm of O₂ remains.
          - title: Add every gas present at the end
            text: |
              Each CO became one CO₂, giving @{a} atm of it.
              $$@{a} + @{fix(b - a / 2, 2)} = @{fix(a / 2 + b, 2)}\ \text{atm}$$
        takeaway: A final pressure includes the excess reactant as well as the products.
      - id: peroxide-by-titration
        title: Strength of a peroxide solution
        skill: 4
        kind: chain
        variants:
          - {m: 1.20, V: 20.0, c: 0.0200}
          - {m: 2.00, V: 32.0, c: 0.0250}
          - {m: 1.50, V: 24.0, c: 0.0400}
        let:
          n: V * c / 1000
          p: 100 * n * 2.5 * 34 / m
        prompt: |
          $$\begin{gathered} \ce{5H2O2 + 2MnO4- + 6H+} \\ \ce{-> 5O2 + 2Mn^2+ + 8H2O} \end{gathered}$$
          A @{m} g sample of a disinfectant is acidified and titrated with @{c} M KMnO₄. A faint purple color first persists after @{V} mL has been added. What is the mass percent of H₂O₂ (34.0 g/mol) in the disinfectant?
        choice:
          show: '@{sig(it, 2)}%'
          right: {value: p}
          wrong:
            - value: p / 2.5
              why: That takes the moles of peroxide to equal the moles of titrant. They react five to two.
            - value: p / 6.25
              why: That turns the ratio over. There are more moles of H₂O₂ than of MnO₄⁻, not fewer.
            - value: p * 2
              why: That gives five H₂O₂ to each MnO₄⁻, but those five are shared between two.
        verify: near(2 * answer / 100 * m / 34, 5 * c * V / 1000)
        steps:
          - title: Count the titrant at the end point
            text: |
              Purple MnO₄⁻ survives only when the peroxide is gone, so the amount that reacted is
              $$\begin{aligned} n &= (@{c})(@{fix(V / 1000, 4)}) \\ &= @{sci(n, 3)}\ \text{mol} \end{aligned}$$
          - title: Convert to peroxide
            text: |
              Five H₂O₂ react with every two MnO₄⁻.
              $$\tfrac52(@{sci(n, 3)}) = @{sig(2.5 * n, 3)}\ \text{mol}$$
          - title: Compare its mass with the sample's
            text: |
              The peroxide weighs $@{sig(2.5 * n, 3)} \times 34.0 = @{sig(85 * n, 3)}$ g.
              $$\frac{@{sig(85 * n, 3)}}{@{m}} \approx @{sig(p, 2)}\%$$
        takeaway: A redox titration is worked like any other, with the mole ratio from its balanced equation.
  - id: protons-and-electrons
    title: Moving Protons and Electrons
    cards:
      - title: Acids give protons to bases
        text: |
          A Brønsted–Lowry **acid** donates H⁺, and a **base** accepts it. Two species that differ by exactly one H⁺ are a **conjugate pair**.
          $$\ce{HF + NH3 <=> F- + NH4+}$$
          Here the pairs are HF with F⁻, and NH₄⁺ with NH₃. The two bases compete for the proton, and the stronger one gets most of it. This reaction favors its products, so NH₃ is a stronger base than F⁻, and HF is a stronger acid than NH₄⁺.
      - title: Oxidation numbers track electrons
        text: |
          An atom in a free element is 0. In compounds, H is usually +1 and O is usually −2, and the numbers add up to the charge. In NO₃⁻, nitrogen is $-1 + 6 = +5$.

          An atom whose number rises is **oxidized** and has lost electrons. One whose number falls is **reduced**. Atoms of a single element can go both ways at once. If no number changes, the reaction is not redox.
      - title: Balance the halves, then the electrons
        text: |
          In acid, balance a half-reaction's main element, then O with H₂O, H with H⁺, and charge with electrons.
          $$\begin{gathered} \ce{MnO2 + 4H+ + 2e-} \\ \ce{-> Mn^2+ + 2H2O} \end{gathered}$$
          Electrons lost must equal electrons gained. Each Fe²⁺ gives up just one in becoming Fe³⁺, so one MnO₂ oxidizes two Fe²⁺. After adding the halves, cancel anything that appears on both sides.
    problems:
      - id: rank-sulfur-states
        title: Sulfur in five species
        skill: 6
        prompt: |
          Order these species by the average oxidation number of sulfur, from **lowest** to **highest**.
        order:
          - text: HS⁻
            why: With H at +1, sulfur must be −2 to leave a charge of 1−.
          - text: S₈
            why: Atoms of a free element are at 0, however many are joined.
          - text: S₂O₃²⁻
            why: The two S atoms share a total of +4, so each averages +2.
          - text: HSO₃⁻
            why: One H and three O total −5, so sulfur is +4.
          - text: SO₃
            why: Three O atoms total −6 in a neutral molecule, so sulfur is +6.
        steps:
          - title: Fix the atoms with known values
            text: |
              Take H as +1 and O as −2. The free element S₈ is at 0.
          - title: Make each total equal the charge
            text: |
              Call sulfur's number $x$.

              | Species | Sum | $x$ |
              |---|---|---|
              | HS⁻ | $1 + x = -1$ | −2 |
              | S₂O₃²⁻ | $2x - 6 = -2$ | +2 |
              | HSO₃⁻ | $1 + x - 6 = -1$ | +4 |
              | SO₃ | $x - 6 = 0$ | +6 |
          - title: Check against sulfur's range
            text: |
              With six valence electrons, sulfur can gain two or give up six. All five values lie from −2 to +6, and S₈ falls second.
        takeaway: Oxidation numbers add up to the charge of the whole species.
      - id: roles-in-proton-transfer
        title: Roles in a proton transfer
        skill: 5
        variants:
          - {acid: HSO₄⁻, base: HPO₄²⁻, cb: SO₄²⁻, ca: H₂PO₄⁻}
          - {acid: H₂PO₄⁻, base: CH₃NH₂, cb: HPO₄²⁻, ca: CH₃NH₃⁺}
        prompt: |
          In water, @{base} reacts with @{acid} to form @{cb} and @{ca}. Match each species to its role in this reaction.
        match:
          - left: '@{acid}'
            right: Reacting acid
            why: It gives up a proton and becomes @{cb}.
          - left: '@{base}'
            right: Reacting base
            why: It contains hydrogen, but here it gains a proton.
          - left: '@{ca}'
            right: Conjugate acid formed
            why: It is the base with one more H⁺, which it could give back.
          - left: '@{cb}'
            right: Conjugate base formed
            why: It is what remains of the acid, and could take the proton back.
        steps:
          - title: Pair each reactant with the product it becomes
            text: |
              Look for formulas that differ by one H⁺. @{acid} becomes @{cb}, and @{base} becomes @{ca}.
          - title: See which way the proton moved
            text: |
              @{acid} lost an H and its charge fell by one, so it is the acid. @{base} gained that proton, so it is the base.
          - title: Name the products by the reverse reaction
            text: |
              Going backward, @{ca} would donate the proton and @{cb} would accept it. They are the conjugate acid and the conjugate base.
        takeaway: A species is an acid or a base by what it does in the reaction, not by whether it contains hydrogen.
      - id: electrons-in-half-reaction
        title: Electrons in a half-reaction
        skill: 6
        variants:
          - {from: BrO₃⁻, into: Br₂, el: Br, s1: 5, s2: 0, ox: 6}
          - {from: NO₃⁻, into: N₂O, el: N, s1: 5, s2: 1, ox: 5}
          - {from: ClO₄⁻, into: Cl₂, el: Cl, s1: 7, s2: 0, ox: 8}
        prompt: |
          In acidic solution, @{from} is reduced to @{into}. How many electrons appear in the half-reaction when it is balanced with the smallest whole-number coefficients?
        number:
          answer: 2 * (s1 - s2)
          slips:
            - value: s1 - s2
              why: That is the change for one @{el} atom, but each @{into} holds two.
            - value: 2 * ox
              why: That cancels the charge of the H⁺ ions and forgets the two negative ions beside them.
        verify: 2 * ox - 2 - answer == 0
        steps:
          - title: Balance the element being reduced
            text: |
              One @{into} has two @{el} atoms, so start with 2 @{from}.
          - title: Balance oxygen and then hydrogen
            text: |
              The left has @{ox} more O atoms than the right. Add @{ox} H₂O on the right, and so @{2 * ox} H⁺ on the left.
          - title: Balance the charge with electrons
            text: |
              The right is neutral. The left has a charge of $@{2 * ox} - 2 = @{2 * ox - 2}$, so it needs @{2 * ox - 2} electrons.
          - title: Check with oxidation numbers
            text: |
              Each of two @{el} atoms falls from @{s1} to @{s2}, and $2(@{s1} - @{s2}) = @{2 * (s1 - s2)}$.
        takeaway: The electrons in a half-reaction equal the change in oxidation number times the atoms that change.
      - id: strongest-base-from-reactions
        title: Ranking bases from two reactions
        skill: 5
        kind: chain
        prompt: |
          Both of these reactions strongly favor their products in water.
          $$\ce{HNO2 + OCl- <=> NO2- + HOCl}$$
          $$\ce{HOCl + CO3^2- <=> OCl- + HCO3-}$$
          Which list puts three bases in order from **strongest** to **weakest**?
        choice:
          right: CO₃²⁻, OCl⁻, NO₂⁻
          wrong:
            - text: NO₂⁻, OCl⁻, CO₃²⁻
              why: That is the order of their conjugate acids. The strongest acid leaves the weakest base.
            - text: OCl⁻, CO₃²⁻, NO₂⁻
              why: OCl⁻ wins the proton from nitrite, but it loses the proton to carbonate.
            - text: CO₃²⁻, NO₂⁻, OCl⁻
              why: If NO₂⁻ held a proton better than OCl⁻ does, the reaction of HNO₂ would favor its reactants.
        steps:
          - title: Find the two bases in each reaction
            text: |
              A base is the member of a pair that lacks the proton. OCl⁻ competes with NO₂⁻ in one reaction, and CO₃²⁻ competes with OCl⁻ in the other.
          - title: See which base ends up with the proton
            text: |
              Products are favored, so OCl⁻ beats NO₂⁻ by forming HOCl. Likewise CO₃²⁻ beats OCl⁻ by forming HCO₃⁻.
          - title: Link the two comparisons
            text: |
              OCl⁻ appears in both. It is weaker than CO₃²⁻ and stronger than NO₂⁻, so it belongs in the middle.
        takeaway: A proton transfer favors the side with the weaker acid and the weaker base.
      - id: nitrogen-dioxide-in-water
        title: What is oxidized when a gas meets water
        skill: 6
        prompt: |
          $$\ce{3NO2 + H2O -> 2HNO3 + NO}$$
          Which statement correctly describes the transfer of electrons in this reaction?
        choice:
          right: Nitrogen is both oxidized and reduced
          wrong:
            - text: Nitrogen is oxidized and oxygen is reduced
              why: Oxygen is −2 in all four substances. It would be reduced if it began as O₂.
            - text: Nitrogen is reduced and hydrogen is oxidized
              why: Hydrogen moves from water to the acid, but it is +1 in both.
            - text: No element is either oxidized or reduced
              why: An acid forms, but this is more than proton transfer. Nitrogen starts at +4 and ends at +5 and +2.
        steps:
          - title: Check hydrogen and oxygen
            text: |
              There is no free element or peroxide here, so H is +1 and O is −2 on both sides.
          - title: Find nitrogen's number in each substance
            text: |
              It is +4 in NO₂ and +2 in NO. In HNO₃ it is $6 - 1 = +5$.
          - title: Account for the electrons
            text: |
              Two N atoms rise from +4 to +5, losing two electrons in all. The third falls from +4 to +2 and gains those two.
        takeaway: When one element ends up in two products, check its oxidation number in each.
      - id: combine-half-reactions
        title: Hydrogen ions in a combined equation
        skill: 6
        kind: chain
        prompt: |
          Permanganate oxidizes nitrous acid by these half-reactions.
          $$\begin{gathered} \ce{MnO4- + 8H+ + 5e-} \\ \ce{-> Mn^2+ + 4H2O} \end{gathered}$$
          $$\begin{gathered} \ce{HNO2 + H2O} \\ \ce{-> NO3- + 3H+ + 2e-} \end{gathered}$$
          In the overall equation with the smallest whole-number coefficients, how does H⁺ appear?
        choice:
          right: 1 H⁺, as a reactant
          wrong:
            - text: 5 H⁺, as a reactant
              why: That adds the halves as written, when one takes five electrons and the other gives only two.
            - text: 16 H⁺, as a reactant
              why: That scales the reduction correctly but does not cancel the 15 H⁺ made by the oxidation.
            - text: 7 H⁺, as a product
              why: That multiplies the oxidation by five but forgets to double the reduction.
        steps:
          - title: Make the electrons match
            text: |
              The least common multiple of 5 and 2 is 10. Double the reduction and multiply the oxidation by five.
          - title: Total the hydrogen ions on each side
            text: |
              The left has $2 \times 8 = 16$ and the right has $5 \times 3 = 15$. Canceling leaves one on the left. Five waters cancel too.
              $$\begin{gathered} \ce{2MnO4- + 5HNO2 + H+} \\ \ce{-> 2Mn^2+ + 5NO3- + 3H2O} \end{gathered}$$
          - title: Check the charge
            text: |
              The left is $-2 + 1 = -1$ and the right is $4 - 5 = -1$.
        takeaway: Scale the half-reactions to equal electrons, add them, and then cancel H⁺ and water.
      - id: final-oxidation-state
        title: An oxidation number from titration data
        skill: 6
        kind: chain
        variants:
          - {Vm: 25.0, cm: 0.040, Vt: 30.0, ct: 0.020, s: 2, ion: M²⁺, key: five}
          - {Vm: 20.0, cm: 0.050, Vt: 16.0, ct: 0.025, s: 2, ion: M²⁺, key: four}
          - {Vm: 25.0, cm: 0.060, Vt: 22.5, ct: 0.040, s: 3, ion: M³⁺, key: six}
        let:
          nm: Vm * cm
          nt: Vt * ct
          k: round(5 * nt / nm)
        prompt: |
          A @{Vm} mL sample of a @{cm} M solution of a metal ion, @{ion}, reacts exactly with @{Vt} mL of @{ct} M KMnO₄ in acid. The MnO₄⁻ is reduced to Mn²⁺. What is the oxidation number of the metal M in the product?
        choice:
          pick: key
          shuffle: false
          options:
            - id: four
              text: '+4'
              value: '4'
              why: That would release @{fix((4 - s) * nm, 1)} mmol of electrons, too few for the five that each MnO₄⁻ takes.
            - id: five
              text: '+5'
              value: '5'
              why: Five is the number of electrons that each Mn gains. Reaching +5 would have M release @{fix((5 - s) * nm, 1)} mmol of them, not @{fix(5 * nt, 1)} mmol.
            - id: six
              text: '+6'
              value: '6'
              why: That would release @{fix((6 - s) * nm, 1)} mmol of electrons, more than the permanganate can take in falling to +2.
            - id: seven
              text: '+7'
              value: '7'
              why: That is manganese's starting number. The ions do not simply trade states, since they do not react one to one.
        verify: near(Vm * cm * s + Vt * ct * 7, Vm * cm * answer + Vt * ct * 2)
        steps:
          - title: Find how many electrons each permanganate takes
            text: |
              Mn is $8 - 1 = +7$ in MnO₄⁻ and ends at +2, so each ion gains five electrons.
          - title: Count all the electrons transferred
            text: |
              The titrant supplied $@{Vt} \times @{ct} = @{fix(nt, 2)}$ mmol of MnO₄⁻.
              $$5 \times @{fix(nt, 2)} = @{fix(5 * nt, 1)}\ \text{mmol}$$
          - title: Share them among the metal ions
            text: |
              They all came from $@{Vm} \times @{cm} = @{fix(nm, 1)}$ mmol of @{ion}. Each ion lost $@{fix(5 * nt, 1)}/@{fix(nm, 1)} = @{k}$ electrons, so its oxidation number rose to $@{s} + @{k} = +@{s + k}$.
        takeaway: Moles of electrons lost equal moles of electrons gained, even when the equation is unknown.
