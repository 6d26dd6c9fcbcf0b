skills:
  - Find an unknown with the ideal gas law
  - Work with the partial pressures in a mixture
  - Compare boiling points through intermolecular forces
  - Follow changes of state on a phase diagram
  - Find how much gas dissolves with Henry's law
  - Relate freezing and boiling points to molality
lessons:
  - id: gas-laws
    title: Gases and Their Mixtures
    cards:
      - title: One law for every ideal gas
        text: |
          Pressure, volume, amount and temperature are linked by
          $$PV = nRT$$
          With $R = 0.08206$ L·atm/(mol·K), use liters, atmospheres and **kelvins** (°C plus 273). So 0.500 mol at 27 °C and 2.00 atm fills
          $$\frac{(0.500)(0.08206)(300)}{2.00} = 6.15\ \text{L}$$
          If no gas enters or leaves, $PV/T$ stays constant, and two states can be compared without $R$.
      - title: Partial pressures add
        text: |
          Each gas in a mixture fills the whole container and exerts the **partial pressure** that it would have there alone. The total pressure is their sum, so it depends on the total moles.

          A gas's share of the pressure is its **mole fraction**, not its share of the mass. With 2 mol of N₂ and 3 mol of H₂ at a total of 10 atm, nitrogen exerts
          $$\frac{2}{2 + 3} \times 10 = 4\ \text{atm}$$
    problems:
      - id: rising-balloon
        title: A balloon at altitude
        skill: 1
        variants:
          - {V: 12.0, t1: 22, P1: 755, t2: -33, P2: 310}
          - {V: 8.50, t1: 27, P1: 748, t2: -18, P2: 405}
          - {V: 20.0, t1: 17, P1: 760, t2: -48, P2: 225}
        let:
          T1: t1 + 273
          T2: t2 + 273
          W: V * P1 / P2 * T2 / T1
        prompt: |
          A sealed balloon holds @{V} L of helium at @{t1} °C and @{P1} torr. It rises until the helium is at $@{t2}$ °C and @{P2} torr. What is its new volume? Assume ideal behavior, and take 0 °C as 273 K.
        number:
          answer: W
          significant: 3
          unit: L
          slips:
            - value: V * P1 / P2
              why: That allows for the lower pressure but not for the cooling, which shrinks the gas.
            - value: V * P1 / P2 * T1 / T2
              why: That turns the temperature ratio over. A colder gas takes up less room, not more.
        verify: 'n = P1 * V / (62.36 * (t1 + 273)); near(n * 62.36 * (t2 + 273) / answer, P2)'
        steps:
          - title: Put the temperatures on the absolute scale
            text: |
              Volume is proportional to kelvins, not to degrees Celsius. The helium cools from $@{t1} + 273 = @{T1}$ K to $@{t2} + 273 = @{T2}$ K.
          - title: Use the fact that no gas escapes
            text: |
              With $n$ fixed, $PV/T$ is the same in both states. Solving for the new volume gives
              $$V_2 = V_1 \times \frac{P_1}{P_2} \times \frac{T_2}{T_1}$$
          - title: Apply both ratios
            text: |
              The torr cancel. The fall in pressure expands the gas by more than the cooling shrinks it.
              $$\begin{aligned} V_2 &= @{V} \times \frac{@{P1}}{@{P2}} \times \frac{@{T2}}{@{T1}} \\ &= @{sig(W, 3)}\ \text{L} \end{aligned}$$
        takeaway: For a sealed sample, scale the volume by one ratio for pressure and one for kelvin temperature.
      - id: pressure-of-diving-mix
        title: The pressure of a two-gas mixture
        skill: 2
        variants:
          - {a: 12.0, b: 24.0, V: 10.0, t: 20}
          - {a: 6.00, b: 16.0, V: 8.00, t: 25}
          - {a: 18.0, b: 40.0, V: 12.0, t: 15}
        let:
          n: a / 4 + b / 32
          T: t + 273
          k: 0.08206 * T / V
        prompt: |
          A rigid @{V} L tank holds @{a} g of He (4.00 g/mol) and @{b} g of O₂ (32.0 g/mol) at @{t} °C. What is the total pressure? Assume ideal behavior, with $R = 0.08206$ L·atm/(mol·K) and 0 °C as 273 K.
        choice:
          show: '@{sig(it, 3)} atm'
          right: {value: n * k}
          wrong:
            - value: n * k * t / T
              why: That uses the Celsius temperature. The gas law needs kelvins.
            - value: (a + b) / 36 * k
              why: That divides the total mass by the sum of the molar masses, as if He and O₂ were joined in one molecule.
            - value: 2 * n * k
              why: That gives each gas half of the tank. Both spread through all @{V} L.
        verify: 'p(m, M) = m / M * 8.3145 * (t + 273) / (V / 1000) / 101325; near(answer, p(a, 4) + p(b, 32), 0.001)'
        steps:
          - title: Count each gas separately
            text: |
              Pressure depends on the number of particles. There are $@{a}/4.00 = @{fix(a / 4, 2)}$ mol of He and $@{b}/32.0 = @{fix(b / 32, 2)}$ mol of O₂.
          - title: Find the pressure that each mole exerts in this tank
            text: |
              It is the same for any ideal gas at @{T} K. In atm per mole,
              $$\frac{RT}{V} = \frac{(0.08206)(@{T})}{@{V}} = @{sig(k, 4)}$$
          - title: Add the partial pressures
            text: |
              Helium exerts $@{fix(a / 4, 2)} \times @{sig(k, 4)} = @{fix(a / 4 * k, 3)}$ atm, and oxygen exerts $@{fix(b / 32, 2)} \times @{sig(k, 4)} = @{fix(b / 32 * k, 3)}$ atm.
              $$@{fix(a / 4 * k, 3)} + @{fix(b / 32 * k, 3)} \approx @{sig(n * k, 3)}\ \text{atm}$$
        takeaway: In a mixture, add moles or partial pressures, never molar masses.
      - id: add-helium-to-oxygen
        title: Adding a second gas
        skill: 2
        variants:
          - {act: is locked in place, key: same, k: 1, did: is unchanged, vol: 'The volume is fixed, so twice the moles give twice the total pressure, 4.0 atm.', tot: 4.0}
          - {act: moves freely to keep the total pressure constant, key: half, k: 2, did: has doubled, vol: 'The piston holds the total at 2.0 atm, so twice the moles push it out to twice the volume.', tot: 2.0}
          - {act: is pushed in to halve the volume, key: twice, k: 0.5, did: has halved, vol: 'Twice the moles in half the volume give four times the total pressure, 8.0 atm.', tot: 8.0}
        prompt: |
          One mole of O₂ is at 2.0 atm in a cylinder with a piston. One mole of helium is added while the piston @{act}, and the temperature is held constant. What is the partial pressure of O₂ afterward? Both gases are ideal.
        choice:
          pick: key
          shuffle: false
          options:
            - id: half
              text: 1.0 atm
              value: '1'
              why: Oxygen's mole fraction does fall to one half, but the total pressure rises to @{tot} atm.
            - id: mass
              text: 1.8 atm
              value: '1.8'
              why: That shares 2.0 atm by mass. A light He atom contributes as much pressure as an O₂ molecule.
            - id: same
              text: 2.0 atm
              value: '2'
              why: That would hold at a fixed volume, but here the space that the oxygen fills @{did}.
            - id: twice
              text: 4.0 atm
              value: '4'
              why: That squeezes the oxygen into half of the original space. Gases mix, and each fills the whole container.
        verify: near(answer * k, 2.0)
        steps:
          - title: Find the new total pressure
            text: |
              @{vol}
          - title: Take oxygen's share of the total
            text: |
              Oxygen is one mole out of two.
              $$P_{\text{O}_2} = \frac{1}{2} \times @{tot} = @{fix(tot / 2, 1)}\ \text{atm}$$
          - title: Check by ignoring the helium
            text: |
              A partial pressure is $nRT/V$ for that gas alone. Oxygen has the same amount and temperature as before, and its volume @{did}, so its pressure is $2.0/@{k} = @{fix(2 / k, 1)}$ atm.
        takeaway: At a fixed temperature, adding an unreactive gas changes another's partial pressure only if the volume changes.
      - id: gas-drawn-from-cylinder
        title: How much gas was used
        skill: 1
        kind: chain
        variants:
          - {V: 40.0, P1: 25.0, t1: 32, P2: 16.0, t2: 12}
          - {V: 15.0, P1: 18.0, t1: 10, P2: 12.0, t2: 30}
          - {V: 25.0, P1: 30.0, t1: 27, P2: 21.0, t2: 7}
        let:
          n1: P1 * V / (0.08206 * (t1 + 273))
          n2: P2 * V / (0.08206 * (t2 + 273))
        prompt: |
          A rigid @{V} L cylinder of O₂ (32.0 g/mol) is at @{P1} atm and @{t1} °C. After some has been used, it is at @{P2} atm and @{t2} °C. What mass of oxygen was used?

          The pressures are absolute. Assume ideal behavior, with $R = 0.08206$ L·atm/(mol·K) and 0 °C as 273 K.
        number:
          answer: 32 * (n1 - n2)
          significant: 3
          tolerance: 1%
          unit: g
          slips:
            - value: 32 * n1 * (1 - P2 / P1)
              why: That keeps the starting temperature throughout. The change in temperature altered the pressure too.
            - value: 32 * n2
              why: That is the oxygen still in the cylinder.
        verify: near((P1 - answer / 32 * 0.08206 * (t1 + 273) / V) * (t2 + 273) / (t1 + 273), P2)
        steps:
          - title: Count the gas at the start
            text: |
              The amount changes, so $PV/T$ is not constant and each state needs its own $n = PV/(RT)$.
              $$\begin{aligned} n_1 &= \frac{(@{P1})(@{V})}{(0.08206)(@{t1 + 273})} \\ &= @{fix(n1, 2)}\ \text{mol} \end{aligned}$$
          - title: Count the gas that remains
            text: |
              It still fills the whole cylinder, at the new temperature.
              $$\begin{aligned} n_2 &= \frac{(@{P2})(@{V})}{(0.08206)(@{t2 + 273})} \\ &= @{fix(n2, 2)}\ \text{mol} \end{aligned}$$
          - title: Weigh the difference
            text: |
              The missing moles are the ones that were used.
              $$(@{fix(n1, 2)} - @{fix(n2, 2)})(32.0) \approx @{sig(32 * (n1 - n2), 3)}\ \text{g}$$
        takeaway: When gas enters or leaves, find the moles in each state and subtract.
      - id: absorb-carbon-dioxide
        title: Analyzing a mixture by removing one gas
        skill: 2
        kind: chain
        variants:
          - {P1: 750, P2: 480}
          - {P1: 820, P2: 615}
          - {P1: 700, P2: 385}
        let:
          p: P1 - P2
          x: p / P1
          a: 44 * x
          b: 16 * (1 - x)
        prompt: |
          A rigid flask of dry biogas holds only CH₄ (16.0 g/mol) and CO₂ (44.0 g/mol), at @{P1} torr. A solid of negligible volume absorbs all of the CO₂ and releases nothing. At the same temperature, the pressure is now @{P2} torr. What percent of the original **mass** was CO₂?
        number:
          answer: 100 * a / (a + b)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * x
              why: That is the percent of the molecules. Each CO₂ is heavier than a CH₄, so its share of the mass is larger.
            - value: 100 * 44 * P2 / (44 * P2 + 16 * p)
              why: That takes the final pressure as the CO₂. It belongs to the methane that stays behind.
        verify: 'c = answer / 44; m = (100 - answer) / 16; near(P1 * m / (c + m), P2)'
        steps:
          - title: Assign the pressures to the two gases
            text: |
              Methane's partial pressure is unaffected, so it was @{P2} torr all along. The CO₂ supplied the other $@{P1} - @{P2} = @{p}$ torr.
          - title: Turn the pressures into shares of the moles
            text: |
              The mole fraction of CO₂ was $@{p}/@{P1} = @{fix(x, 2)}$, which leaves @{fix(1 - x, 2)} for CH₄.
          - title: Weigh one mole of the mixture
            text: |
              It held $@{fix(x, 2)} \times 44.0 = @{fix(a, 2)}$ g of CO₂ and $@{fix(1 - x, 2)} \times 16.0 = @{fix(b, 2)}$ g of CH₄.
              $$\frac{@{fix(a, 2)}}{@{fix(a, 2)} + @{fix(b, 2)}} \approx @{fix(100 * a / (a + b), 0)}\%$$
        takeaway: Pressures give mole fractions, and molar masses turn those into fractions of the mass.
  - id: liquids-and-phases
    title: Liquids and Phase Changes
    cards:
      - title: What holds a liquid together
        text: |
          Boiling separates molecules without breaking their bonds, so stronger attractions **between** molecules mean a higher boiling point.

          **Dispersion forces** act in every substance and grow with the number of electrons. **Dipole–dipole forces** add to them in polar molecules. **Hydrogen bonds** are stronger still, and need an H atom bonded directly to N, O or F.

          So Br₂ boils above Cl₂ because it is larger, while NH₃ boils above the larger PH₃ because it forms hydrogen bonds.
      - title: A map of the phases
        text: |
          A **phase diagram** shows the stable phase at each temperature and pressure. Crossing a line is a change of state, and going straight from solid to gas is **sublimation**. The lines meet at the **triple point**. The liquid–gas line ends at the **critical point**.

          Heating at constant pressure moves to the right. Compressing at constant temperature moves up, and any line crossed on the way leads into a **denser** phase.
        figures:
          - alt: Solid lies at low temperature, gas at low pressure, and liquid between them above the triple point. The liquid–gas line ends at the critical point.
            plot: |
              x 0..10 "Temperature" bare
              y 0..10 "Pressure" bare
              axes height=160 nogrid
              curve 0.3,0.4 2,1.3 3.5,3 blue
              line 3.5,3 4.3,10 blue
              curve 3.5,3 6.3,4.6 8.5,7.5 blue
              point 3.5,3 "triple" below-right
              point 8.5,7.5 "critical" above
              text 1.7,6 "Solid"
              text 5.8,7 "Liquid"
              text 8,2.5 "Gas"
    problems:
      - id: forces-in-three-liquids
        title: The attractions in three liquids
        skill: 3
        prompt: |
          All molecules attract one another by dispersion forces. Match each pure liquid to the fullest description of what **else** acts between its molecules.
        match:
          - left: CF₄
            right: No other attraction
            why: Its four polar bonds cancel in a tetrahedron, so the molecule has no dipole.
          - left: CH₃F
            right: Dipole–dipole forces only
            why: It is polar, but its H atoms are on carbon rather than on fluorine.
          - left: CH₃NH₂
            right: Dipole forces and hydrogen bonds
            why: It is polar, and two of its H atoms are bonded directly to nitrogen.
        steps:
          - title: Decide which molecules are polar
            text: |
              In CF₄, four identical bond dipoles cancel. The C–F bond of CH₃F and the bonds at the nitrogen of CH₃NH₂ have nothing to cancel them.
          - title: See what each hydrogen atom is bonded to
            text: |
              A hydrogen bond needs an H on N, O or F. CH₃NH₂ has N–H bonds. CH₃F contains both H and F, but they are not bonded to each other.
          - title: Check against the boiling points
            text: |
              CF₄ boils at −128 °C, CH₃F at −78 °C and CH₃NH₂ at −6 °C. Each added kind of attraction raises the value.
        takeaway: Hydrogen bonding depends on where the H atoms are attached, not just on which elements are present.
      - id: rank-hydride-boiling
        title: Boiling points of four hydrides
        skill: 3
        kind: chain
        prompt: |
          Order these substances from the **lowest** boiling point to the **highest**.

          | Substance | Electrons | Shape |
          |---|---|---|
          | H₂O | 10 | bent |
          | CH₄ | 10 | tetrahedral |
          | H₂S | 18 | bent |
          | SiH₄ | 18 | tetrahedral |
        order:
          - text: CH₄
            why: It is nonpolar and has few electrons, so it has only weak dispersion forces.
          - text: SiH₄
            why: It is nonpolar too, but more electrons give it stronger dispersion forces than CH₄.
          - text: H₂S
            why: It has as many electrons as SiH₄, and its bent shape adds a dipole.
          - text: H₂O
            why: Its hydrogen bonds far outweigh its small size.
        steps:
          - title: Use the shapes to find the nonpolar molecules
            text: |
              The tetrahedral CH₄ and SiH₄ have dispersion forces only. SiH₄ has the larger electron cloud, so it boils higher.
          - title: Compare the two molecules with 18 electrons
            text: |
              Their dispersion forces are broadly alike, but bent H₂S is polar as well. It boils above SiH₄.
          - title: Look for hydrogen bonding
            text: |
              Only water has H on N, O or F, which lifts it far above the rest. In order, the boiling points are −162, −112, −60 and 100 °C.
        takeaway: Compare molecules in pairs that differ in only size, polarity or hydrogen bonding.
      - id: path-on-co2-diagram
        title: Following a path on a phase diagram
        skill: 4
        variants:
          - {path: is warmed from 180 K to 260 K at a constant 1 atm, key: sub, start: 'At 180 K and 1 atm, the sample is in the solid region.', move: 'Warming moves it to the right. At 1 atm it passes below the triple point, and meets only the solid–gas line, near 195 K.'}
          - {path: is warmed from 200 K to 280 K at a constant 10 atm, key: both, start: 'At 200 K and 10 atm, the sample is in the solid region.', move: 'Warming moves it to the right, above the triple point. It crosses into the liquid near 217 K and into the gas near 233 K.'}
          - {path: is warmed from 200 K to 240 K at a constant 30 atm, key: melt, start: 'At 200 K and 30 atm, the sample is in the solid region.', move: 'Warming moves it to the right, into the liquid near 217 K. At 30 atm it would not boil until about 268 K, so it ends as a liquid.'}
          - {path: is compressed from 3 atm to 100 atm at a constant 260 K, key: cond, start: 'At 260 K and 3 atm, the sample is in the gas region.', move: 'Compressing moves it straight up. It crosses into the liquid near 24 atm, and stays well to the right of the solid.'}
        prompt: |
          The phase diagram of CO₂ is shown, with pressure on a logarithmic scale. What happens to a sample that @{path}?
        figures:
          - alt: Three lines meet at 217 K and 5.1 atm. One comes up from the left through 195 K at 1 atm. One rises almost vertically. One rises to the right through 233 K at 10 atm, 260 K at 24 atm and 268 K at 30 atm, and ends at 304 K and 73 atm.
            plot: |
              x 160..320 "Temperature (K)" step=20
              y 0.1..200 "Pressure (atm)" log ticks=0.1,0.3,1,3,10,30,100
              axes height=220
              fn 5.1*exp(3135*(1/216.55 - 1/x)) on=165..216.55 blue
              fn 5.1*exp(2001*(1/216.55 - 1/x)) on=216.55..304 blue
              line 216.55,5.1 216.9,20 217.6,50 218.7,100 220.8,200 blue
              point 216.55,5.1
              point 304,73
        choice:
          pick: key
          options:
            - id: sub
              text: It sublimes
              why: CO₂ does that in open air, but only a solid warmed below the triple point's 5.1 atm skips the liquid.
            - id: both
              text: It melts and then boils
              why: That needs a path that crosses two lines, and this one crosses only one.
            - id: melt
              text: It melts and stays liquid
              why: '@{key == "sub" ? "No liquid is stable at 1 atm, which is below the triple point." : key == "both" ? "It does melt, but the path goes on across the liquid–gas line." : "Melting starts from a solid, and this sample starts as a gas."}'
            - id: cond
              text: It condenses to a liquid
              why: That starts from a gas. The cold region on the left, where this sample starts, is the solid.
        steps:
          - title: Name the three regions
            text: |
              The solid is on the cold left side, and the gas is at the warm, low-pressure bottom right. The liquid fills the wedge between them, above the triple point.
          - title: Locate the starting point
            text: |
              @{start}
          - title: Follow the path and note each line crossed
            text: |
              @{move}
        takeaway: Each line that a path crosses on a phase diagram is one change of state.
      - id: hydrogen-halide-trend
        title: Explaining a trend in boiling points
        skill: 3
        kind: chain
        prompt: |
          The chart shows the boiling points of the hydrogen halides. Electronegativity falls steadily from F to I. What best explains why HI boils at a higher temperature than HCl?
        figures:
          - alt: HF boils at 293 K, HCl at 188 K, HBr at 206 K and HI at 238 K.
            plot: |
              categories "HF" "HCl" "HBr" "HI"
              y 0..350 "Boiling point (K)" step=50
              axes height=150
              bars 293 188 206 238 values
        choice:
          right: HI has the stronger dispersion forces
          wrong:
            - text: HI has the stronger dipole–dipole forces
              why: Iodine is less electronegative than chlorine, so HI is the less polar molecule.
            - text: HI has the stronger covalent bond
              why: Boiling leaves the molecules whole. The H–I bond is in fact the weaker one.
            - text: HI forms hydrogen bonds, as HF does
              why: Hydrogen bonds explain the high value for HF, but they need H on N, O or F.
        steps:
          - title: List the attractions in the two liquids
            text: |
              Both are polar, and neither has H on N, O or F. Each has dipole–dipole forces and dispersion forces.
          - title: Predict the trend from each force alone
            text: |
              Polarity falls from HCl to HI, which would lower the boiling point. The number of electrons rises from 18 to 54, which would raise it.
          - title: Let the data decide
            text: |
              The boiling point rises by $238 - 188 = 50$ K. The gain in dispersion forces must outweigh the loss in polarity.
        takeaway: A much larger electron cloud can matter more than a larger dipole.
      - id: compress-cold-vapor
        title: A melting line that leans backward
        skill: 4
        kind: chain
        prompt: |
          A substance has the phase diagram sketched here. A sample at point X is slowly compressed at constant temperature to point Y. Which phases does it pass through, and which of them is densest?
        figures:
          - alt: Three lines meet at a triple point. One comes from the lower left, one rises to the right, and one rises steeply while leaning left. X is a little colder than the triple point and below all the lines. The path straight up to Y crosses the lower left line and then the leaning line.
            plot: |
              x 0..10 "Temperature" bare
              y 0..10 "Pressure" bare
              axes height=190 nogrid
              curve 0.3,0.6 3,1.8 5.2,3.6 blue
              line 5.2,3.6 3,10 blue
              curve 5.2,3.6 7.5,5 9.3,7.5 blue
              line 4.2,0.9 4.2,9 orange dashed midarrow
              point 4.2,0.9 "X" right
              point 4.2,9 "Y" right
        choice:
          right: Gas, solid, liquid, with the liquid densest
          wrong:
            - text: Gas, liquid, solid, with the solid densest
              why: That order needs a path warmer than the triple point and a melting line that leans right. This path is colder, so it meets the solid first.
            - text: Gas, solid, liquid, with the solid densest
              why: Most solids are denser than their liquids, but squeezing can only turn a phase into a denser one.
            - text: Solid, liquid, gas, with the solid densest
              why: That is the order for heating. X is at low pressure, so the sample starts as a gas.
        steps:
          - title: Work out which region is which
            text: |
              The gas lies at low pressure, along the bottom. The solid is on the cold left, and the liquid is in the wedge above the triple point.
          - title: Trace the path upward
            text: |
              X is in the gas, slightly colder than the triple point, so the first line crossed leads into the solid. The melting line leans left over the path, so the second leads into the liquid.
          - title: Ask what pressure favors
            text: |
              Higher pressure favors the phase that takes up less room. Since squeezing melts this solid, the liquid is denser. Water behaves this way, and so ice floats.
        takeaway: A melting line that leans to the left means that the liquid is denser than the solid.
  - id: properties-of-solutions
    title: Properties of Solutions
    cards:
      - title: Pressure pushes a gas into solution
        text: |
          By **Henry's law**, the concentration of a dissolved gas is proportional to its own **partial pressure** above the liquid.
          $$c = k_\text{H} P$$
          For argon in water at 25 °C, $k_\text{H}$ is 0.0014 mol/(L·atm). Under a mixture at 5.0 atm that is 40% argon by moles, the partial pressure is 2.0 atm and the concentration is 0.0028 M. Lower that pressure, and the extra gas comes back out.
      - title: A solute widens the liquid range
        text: |
          A nonvolatile solute **lowers** the freezing point and **raises** the boiling point, each by
          $$\Delta T = i K m$$
          The **molality**, $m$, is moles of solute per kilogram of **solvent**. The factor $i$ counts the particles from each formula unit, ideally 1 for a molecule such as sugar and 2 for KBr.

          For freezing water, $K_f$ is 1.86 °C·kg/mol. So 0.10 mol of KBr in 0.50 kg of water lowers the freezing point by
          $$2 \times 1.86 \times 0.20 \approx 0.74$$
          It freezes at −0.74 °C.
    problems:
      - id: dissolved-gas-from-mixture
        title: Gas dissolved under a mixture
        skill: 5
        variants:
          - {gas: O₂, p: 21, P: 0.72, k: 0.0013, M: 32.0}
          - {gas: N₂, p: 78, P: 4.0, k: 0.00061, M: 28.0}
          - {gas: CO₂, p: 5.0, P: 1.2, k: 0.034, M: 44.0}
        let:
          pp: p / 100 * P
          c: k * pp
        prompt: |
          Water at 25 °C is in equilibrium with a gas mixture at @{P} atm that is @{p}% @{gas} by moles. How many milligrams of @{gas} (@{M} g/mol) are dissolved in each liter? Its Henry's law constant is @{k} mol/(L·atm).
        number:
          answer: 1000 * c * M
          significant: 2
          unit: mg/L
          slips:
            - value: 1000 * k * P * M
              why: That uses the total pressure. Only the partial pressure of @{gas} drives it into the water.
            - value: 1000 * c
              why: That is in millimoles per liter. The molar mass turns it into milligrams.
        verify: near(100 * (answer / 1000 / M / k) / P, p)
        steps:
          - title: Find the pressure of this gas alone
            text: |
              The other gases have no effect on how much @{gas} dissolves.
              $$@{p / 100} \times @{P} = @{sig(pp, 3)}\ \text{atm}$$
          - title: Find the concentration that this pressure supports
            text: |
              Each atmosphere keeps @{k} mol in a liter.
              $$\begin{aligned} c &= @{k} \times @{sig(pp, 3)} \\ &\approx @{sci(c, 3)}\ \text{M} \end{aligned}$$
          - title: Express it as a mass
            text: |
              A liter holds @{sig(1000 * c, 3)} mmol, and each millimole weighs @{M} mg.
              $$@{sig(1000 * c, 3)} \times @{M} \approx @{sig(1000 * c * M, 2)}\ \text{mg}$$
        takeaway: Henry's law uses a gas's partial pressure, not the total pressure.
      - id: freezing-point-of-solution
        title: Where a solution starts to freeze
        skill: 6
        variants:
          - {s: ethylene glycol, M: 62.07, g: 125, w: 600}
          - {s: glycerol, M: 92.09, g: 46.0, w: 300}
          - {s: urea, M: 60.06, g: 30.0, w: 250}
        let:
          n: g / M
          b: n / (w / 1000)
        prompt: |
          A solution is made from @{g} g of @{s} (@{M} g/mol), which does not ionize, and @{w} g of water. At what temperature does it start to freeze? Assume an ideal solution. Pure water freezes at 0 °C, and its $K_f$ is 1.86 °C·kg/mol.
        number:
          answer: -1.86 * b
          decimals: 1
          unit: °C
          slips:
            - value: 1.86 * b
              why: That is the size of the change. A solute lowers the freezing point, so it lies below 0 °C.
            - value: -1.86 * n / ((w + g) / 1000)
              why: That divides by the mass of the whole solution. Molality uses the solvent alone.
        verify: near(-answer / 1.86 * w / 1000 * M, g)
        steps:
          - title: Count the dissolved particles
            text: |
              Each molecule stays whole, so $i$ is 1.
              $$n = \frac{@{g}}{@{M}} = @{sig(n, 3)}\ \text{mol}$$
          - title: Find the molality
            text: |
              Divide by the kilograms of water, leaving out the solute's own mass.
              $$m = \frac{@{sig(n, 3)}}{@{fix(w / 1000, 3)}} \approx @{sig(b, 3)}\ \text{mol/kg}$$
          - title: Move the freezing point
            text: |
              It shifts by $1.86 \times @{sig(b, 3)} \approx @{fix(1.86 * b, 1)}$ °C. A solute makes the liquid more stable, so the shift is downward, to $@{fix(-1.86 * b, 1)}$ °C.
        takeaway: Find the shift from moles of solute per kilogram of solvent, then subtract it from the pure freezing point.
      - id: rank-freezing-points
        title: Freezing points of four solutions
        skill: 6
        kind: chain
        prompt: |
          Each amount below is dissolved in 1 kg of water. The three salts separate completely into ions, and glucose stays as molecules. Assuming ideal solutions, order them from the **highest** freezing point to the **lowest**.
        order:
          - text: 0.050 mol of glucose
            why: It has the most solute but the fewest particles, 0.050 mol, so it freezes nearest to 0 °C.
          - text: 0.020 mol of K₂SO₄
            why: Sulfate stays whole, so three ions from each unit make 0.060 mol.
          - text: 0.035 mol of NaCl
            why: Two ions from each unit make 0.070 mol.
          - text: 0.025 mol of LaCl₃
            why: Four ions from each unit make 0.100 mol, the most of all.
        verify: 0.05 < 3 * 0.02 and 3 * 0.02 < 2 * 0.035 and 2 * 0.035 < 4 * 0.025
        steps:
          - title: Count the particles from one formula unit
            text: |
              Glucose gives one and NaCl gives two. K₂SO₄ gives two K⁺ and one SO₄²⁻, and LaCl₃ gives one La³⁺ and three Cl⁻.
          - title: Find the total in each kilogram of water
            text: |
              In an ideal solution every particle counts equally, whatever its size or charge.

              | Solute | Particles (mol) |
              |---|---|
              | Glucose | $1 \times 0.050 = 0.050$ |
              | K₂SO₄ | $3 \times 0.020 = 0.060$ |
              | NaCl | $2 \times 0.035 = 0.070$ |
              | LaCl₃ | $4 \times 0.025 = 0.100$ |
          - title: Turn the totals into freezing points
            text: |
              More particles push the freezing point farther below 0 °C, so it falls down the table.
        takeaway: Compare freezing points by the total molality of particles, not of formula units.
      - id: soda-goes-flat
        title: The gas that leaves a soda
        skill: 5
        kind: chain
        variants:
          - {V: 355, P: 3.5}
          - {V: 500, P: 4.2}
          - {V: 1500, P: 2.8}
        let:
          n: 0.034 * P * V / 1000
          W: n * 0.08206 * 298
        prompt: |
          A bottle holds @{V} mL of soda water at 25 °C under @{P} atm of CO₂. It is opened and goes completely flat, as the air has almost no CO₂. What volume does the CO₂ that leaves the liquid occupy at 1.00 atm and 298 K?

          The Henry's law constant is 0.034 mol/(L·atm), and $R = 0.08206$ L·atm/(mol·K).
        choice:
          show: '@{sig(it, 2)} L'
          right: {value: W}
          wrong:
            - value: W * (P - 1) / P
              why: That leaves the drink under 1 atm of CO₂. The air's total pressure is 1 atm, but almost none of it is CO₂.
            - value: W / P
              why: That is the volume of the gas at @{P} atm. It expands on reaching 1.00 atm.
            - value: W * 1000 / V
              why: That treats the molarity as a number of moles, as if the bottle held exactly one liter.
        verify: near(answer / (V / 1000), integrate(f(p) = 0.034 * 24.454, 0, P), 0.001)
        steps:
          - title: Find the concentration in the sealed bottle
            text: |
              The liquid is in equilibrium with @{P} atm of CO₂.
              $$c = 0.034 \times @{P} = @{sig(0.034 * P, 3)}\ \text{M}$$
          - title: Find how much escapes
            text: |
              In open air the partial pressure of CO₂ is nearly zero, so essentially all of it leaves.
              $$@{sig(0.034 * P, 3)} \times @{fix(V / 1000, 3)} \approx @{sig(n, 3)}\ \text{mol}$$
          - title: Find the room that it takes as a gas
            text: |
              Use $V = nRT/P$ at the new pressure.
              $$\begin{aligned} V &= \frac{(@{sig(n, 3)})(0.08206)(298)}{1.00} \\ &\approx @{sig(W, 2)}\ \text{L} \end{aligned}$$
              That is more than twice the volume of the drink.
        takeaway: A dissolved gas escapes until it matches its own partial pressure outside, whatever the total pressure is.
      - id: molar-mass-from-boiling
        title: A molar mass from a thermometer
        skill: 6
        kind: chain
        variants:
          - {g: 3.20, w: 50.0, T: 81.37}
          - {g: 4.50, w: 60.0, T: 81.33}
          - {g: 3.10, w: 40.0, T: 81.18}
        let:
          dT: T - 80.10
          b: dT / 2.53
          n: b * w / 1000
        prompt: |
          Pure benzene boils at 80.10 °C, and its $K_b$ is 2.53 °C·kg/mol. A solution of @{g} g of an unknown solid in @{w} g of benzene boils at @{T} °C. The solid is nonvolatile and dissolves as single molecules. What is its molar mass?
        number:
          answer: g / n
          significant: 3
          unit: g/mol
          slips:
            - value: g / b
              why: That treats the molality as the moles in the sample, but there is far less than a kilogram of benzene.
            - value: g / (b * (w + g) / 1000)
              why: That multiplies the molality by the mass of the solution. It is per kilogram of solvent.
        verify: near(80.10 + 2.53 * (g / answer) / (w / 1000), T)
        steps:
          - title: Turn the shift in boiling point into a molality
            text: |
              The solute raises the boiling point by $@{T} - 80.10 = @{fix(dT, 2)}$ °C, and each mol/kg would raise it by 2.53 °C.
              $$m = \frac{@{fix(dT, 2)}}{2.53} = @{sig(b, 4)}\ \text{mol/kg}$$
          - title: Find the moles in this much solvent
            text: |
              There is only @{fix(w / 1000, 4)} kg of benzene.
              $$@{sig(b, 4)} \times @{fix(w / 1000, 4)} = @{sig(n, 4)}\ \text{mol}$$
          - title: Compare the sample's mass with its moles
            text: |
              The balance and the thermometer measured the same sample.
              $$M = \frac{@{g}}{@{sig(n, 4)}} \approx @{sig(g / n, 3)}\ \text{g/mol}$$
        takeaway: A shift in boiling or freezing point counts the moles of a solute without identifying it.
