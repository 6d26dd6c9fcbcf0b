skills:
  - Compare boiling points and vapor pressures through intermolecular forces
  - Connect phases and types of solid to their particles
  - Use the gas laws and kinetic theory for mixtures and real gases
  - Work with molarity, dilution and particle views of solutions
  - Predict solubility and the results of chromatography and distillation
  - Relate absorbed light to photon energy, transitions and concentration
lessons:
  - id: forces-and-phases
    title: Forces, Liquids and Solids
    cards:
      - title: Three attractions between molecules
        text: |
          **London dispersion forces** act between all molecules. They grow with the size of the electron cloud, which becomes more **polarizable**, and with the area of contact. Between large molecules they can outweigh everything else.

          **Dipole–dipole forces** add to them when the molecules are polar.

          **Hydrogen bonds** are especially strong. They join an H atom that is bonded to N, O or F to a lone pair on another N, O or F.
      - title: Vapor pressure and boiling
        text: |
          Vaporizing separates molecules without breaking their covalent bonds. Stronger attractions let fewer molecules escape, so the **vapor pressure** is lower. A liquid boils when its vapor pressure reaches the outside pressure, so the boiling point is higher.

          Ethanol forms fewer hydrogen bonds per molecule than water does. Its curve lies above water's, and reaches 760 torr at 78 °C rather than 100 °C.
        figures:
          - alt: Two rising vapor pressure curves. Ethanol reaches 760 torr at 78 °C, and water reaches it at 100 °C.
            plot: |
              x 20..120 "Temperature (°C)" step=20
              y 0..1000 "Vapor pressure (torr)" step=200
              axes height=140
              fn 760*exp(4950*(1/351.4 - 1/(x + 273.15))) "ethanol" at=62 left
              fn 760*exp(5050*(1/373.15 - 1/(x + 273.15))) "water" at=85 right
              hline 760 gray
      - title: Phases and types of solid
        text: |
          Particles touch in both solids and liquids, but only in a liquid do they move past one another. In a gas they are far apart.

          | Solid | Held by | Typical behavior |
          |---|---|---|
          | Molecular | forces between molecules | melts easily, insulates |
          | Ionic | opposite charges | brittle, conducts when molten |
          | Metallic | delocalized electrons | malleable, conducts |
          | Network | covalent bonds throughout | melts only when very hot |

          Ice is molecular, so melting it breaks no O–H bonds. Diamond is a network, so its C–C bonds would have to break.
    problems:
      - id: argon-densities
        title: What densities say about particles
        skill: 2
        prompt: |
          Which conclusion about argon atoms is best supported by these densities, measured at 1 atm?

          | Phase | Temperature | Density (g/cm³) |
          |---|---|---|
          | Solid | 83 K | 1.62 |
          | Liquid | 86 K | 1.40 |
          | Gas | 89 K | 0.0056 |
        choice:
          right: They stay in close contact on melting but not on boiling
          wrong:
            - text: They swell slightly on melting and greatly on boiling
              why: Atoms keep their size in every phase. It is the space between them that changes.
            - text: Their spacing in the liquid is midway between solid and gas
              why: The liquid has 86% of the solid's density, so its spacing is almost the same as the solid's.
            - text: They lose most of their mutual attraction on melting
              why: Without attractions they would spread out like a gas, yet the liquid is nearly as dense as the solid.
        steps:
          - title: Link density to spacing
            text: |
              An argon atom has the same mass and size in all three phases. A lower density can only mean more room for each atom.
          - title: Compare the two phase changes
            text: |
              Melting multiplies the volume by $1.62/1.40 = 1.16$. Boiling multiplies it by $1.40/0.0056 = 250$.
          - title: Picture the particles
            text: |
              An extra 16% is just enough for touching atoms to slip past each other. A factor of 250 leaves the gas almost entirely empty space.
        takeaway: Draw a liquid's particles touching but disordered, and a gas's far apart.
      - id: locate-hydrogen-bond
        title: Finding the hydrogen bond in a mixture
        skill: 1
        prompt: |
          Methanol, CH₃OH, is mixed with acetone, (CH₃)₂C=O. Between which two atoms can a hydrogen bond form?
        figures:
          - alt: Methanol has three H atoms on carbon and one on oxygen. Acetone has two CH₃ groups on a carbon that is double-bonded to oxygen.
            molecule: |
              [H]OC([H])([H])[H] methanol
              [H]C([H])([H])C(=O)C([H])([H])[H] acetone
        choice:
          right: The H of methanol's OH and the O of acetone
          wrong:
            - text: An H of acetone's CH₃ and the O of methanol
              why: An H atom on carbon carries too little positive charge, because the C–H bond is barely polar.
            - text: The H and the O within one methanol OH group
              why: Those atoms share a covalent bond. A hydrogen bond reaches from that H to a different O.
            - text: The H of methanol's OH and the middle C of acetone
              why: That carbon is partially positive, like the H, and it has no lone pair to offer.
        steps:
          - title: Look for a strongly positive hydrogen
            text: |
              Only an H bonded to N, O or F qualifies. All six of acetone's are on carbon, so the only one is in methanol's OH group.
          - title: Look for a lone pair to attract it
            text: |
              The partner must be a partially negative N, O or F. Acetone's oxygen has two lone pairs and sits at the negative end of a polar bond.
          - title: Join the two
            text: |
              The hydrogen bond runs O–H···O=C. Acetone can accept one even though its own molecules cannot form any with each other.
        takeaway: A molecule with O or N can accept a hydrogen bond even if it has no H to donate.
      - id: rank-vapor-pressure
        title: Ranking liquids of similar molar mass
        skill: 1
        prompt: |
          These four compounds have molar masses between 58 and 62 g/mol. Each is held as a liquid in its own sealed container at −5 °C. Order them from the **lowest** vapor pressure to the **highest**.
        order:
          - text: HOCH₂CH₂OH
            why: Two OH groups give it the most hydrogen bonds, so the fewest molecules escape.
          - text: CH₃CH₂CH₂OH
            why: It also forms hydrogen bonds, but with only one OH group.
          - text: CH₃CH₂CH=O
            why: It is polar, but it has no H on its oxygen to form hydrogen bonds.
          - text: CH₃CH₂CH₂CH₃
            why: It is nonpolar, so only dispersion forces hold its molecules back.
        steps:
          - title: See what the four have in common
            text: |
              They are short chains with 32 to 34 electrons, so their dispersion forces are similar. Any other attractions will decide.
          - title: Add the other attractions
            text: |
              The hydrocarbon has none. The C=O compound has dipole–dipole forces. One OH group brings hydrogen bonding, and two bring more of it.
          - title: Turn attraction into vapor pressure
            text: |
              The more tightly molecules are held, the fewer enter the vapor. So the compound with two OH groups is lowest and the hydrocarbon is highest.
        takeaway: Vapor pressure runs opposite to the strength of intermolecular forces.
      - id: two-dioxides
        title: Two dioxides with very different melting points
        skill: 2
        prompt: |
          SiO₂ (60 g/mol) melts near 1,700 °C, while SO₂ (64 g/mol) melts below −70 °C. Neither liquid is a good conductor of electricity. What best explains the difference in melting point?
        choice:
          right: Melting breaks covalent bonds in SiO₂ but not in SO₂
          wrong:
            - text: Melting breaks Si–O bonds, which are stronger than S–O bonds
              why: The strength of S–O bonds plays no part, since SO₂ melts with its molecules intact.
            - text: SiO₂ molecules have stronger dipole–dipole forces than SO₂
              why: No force between small molecules survives to 1,700 °C. Solid SiO₂ has no separate molecules.
            - text: SiO₂ is a lattice of Si⁴⁺ and O²⁻ ions, and SO₂ is molecular
              why: A melt made of separate ions would conduct well, and molten SiO₂ does not.
        steps:
          - title: Classify the low-melting solid
            text: |
              A nonconductor that melts below room temperature is molecular. Melting SO₂ only loosens the dispersion and dipole–dipole forces between its molecules.
          - title: Classify the high-melting solid
            text: |
              A melting point of 1,700 °C calls for bonding throughout the solid. The poorly conducting melt rules out ions and metals, so SiO₂ is a covalent network.
          - title: Compare what must be overcome
            text: |
              Each Si is bonded to four O atoms, and each O bridges two Si atoms. Nothing can flow until some of those covalent bonds break.
        takeaway: Decide what kind of solid you have before deciding which attractions melting must overcome.
      - id: boron-nitride-layers
        title: A structure from a list of properties
        skill: 2
        kind: chain
        prompt: |
          One form of boron nitride, BN, stays solid above 2,500 °C and does not conduct electricity. Yet it is so soft and slippery that it is used as a lubricant. Which structure best fits all of these properties?
        choice:
          right: Covalent sheets with weak attractions between them
          wrong:
            - text: A covalent network bonded in all three dimensions
              why: That explains the resistance to heat, but such a solid is extremely hard, like diamond.
            - text: Small BN molecules with weak attractions between them
              why: That explains the softness, but so small a molecule would melt or vaporize at a low temperature.
            - text: Layers of cations sliding in a sea of electrons
              why: A metal can be soft, but its mobile electrons would conduct.
        steps:
          - title: Ask what the resistance to heat requires
            text: |
              The atoms cannot move freely even at 2,500 °C, so strong bonds must extend over great distances. As it is an insulator, they are not metallic.
          - title: Ask what the slipperiness requires
            text: |
              Parts of the solid slide with little force. In at least one direction, only weak attractions can be acting.
          - title: Combine the two demands
            text: |
              Covalent bonds in two dimensions make sheets that heat cannot easily break up. Weak forces in the third let the sheets glide, as they do in graphite.
        takeaway: A two-dimensional network can be both high-melting and soft.
      - id: isomer-vapor-curves
        title: Vapor pressure curves of two isomers
        skill: 1
        kind: chain
        prompt: |
          Pentane, CH₃(CH₂)₃CH₃, and neopentane, C(CH₃)₄, both have the formula C₅H₁₂. The graph shows their vapor pressures. Which curve belongs to pentane, and why?
        figures:
          - alt: Curve 1 lies above curve 2 at every temperature. Curve 1 reaches 760 torr near 10 °C, and curve 2 reaches it near 36 °C.
            plot: |
              x 0..50 "Temperature (°C)" step=10
              y 0..1200 "Vapor pressure (torr)" step=200
              fn 760*exp(2850*(1/282.6 - 1/(x + 273.15))) "1" at=12
              fn 760*exp(3230*(1/309.2 - 1/(x + 273.15))) "2" at=35
        choice:
          right: Curve 2, as its molecules have more area in contact
          wrong:
            - text: Curve 1, as its molecules have more area in contact
              why: More contact does strengthen the attractions, but that lowers the vapor pressure.
            - text: Curve 2, as its molecules have more electrons
              why: Isomers have the same atoms, so each of these has 42 electrons.
            - text: Curve 1, as its chain of C–C bonds breaks more easily
              why: Molecules evaporate whole. No C–C bond breaks.
        steps:
          - title: Identify the forces at work
            text: |
              Both hydrocarbons are nonpolar and have the same number of electrons. They differ only in how their shape affects dispersion forces.
          - title: Compare the shapes
            text: |
              Pentane is a chain that can lie alongside its neighbors. Neopentane is nearly a ball, and touches them over a small area. Pentane's molecules attract each other more.
          - title: Find the matching curve
            text: |
              Stronger attractions give a lower vapor pressure at each temperature. At 10 °C, curve 2 reads under 300 torr while curve 1 reads over 700, so pentane is curve 2.
        takeaway: Among nonpolar isomers, the less branched one usually has the stronger dispersion forces.
      - id: evidence-for-a-force
        title: Choosing the comparison that tests a claim
        skill: 1
        kind: chain
        variants:
          - {claim: dipole–dipole forces raise a boiling point, key: a, need: 'To isolate polarity, the dispersion forces must be about equal. Look for a polar and a nonpolar molecule with the same number of electrons.', found: 'Br₂ and ICl both have 70 electrons, and polar ICl boils 38 K higher. Dispersion forces cannot account for that gap.'}
          - {claim: dispersion forces alone can outweigh the total attractions in a polar substance, key: b, need: 'The claim needs a nonpolar substance that boils at a higher temperature than a polar one.', found: 'Nonpolar Br₂ boils 144 K above polar HCl. Its 70 electrons make it so polarizable that dispersion alone beats all the forces in HCl.'}
        prompt: |
          A student claims that @{claim}. Comparing which two substances gives the best evidence for the claim?

          | Substance | Electrons | Boiling point (K) |
          |---|---|---|
          | HCl | 18 | 188 |
          | Cl₂ | 34 | 239 |
          | Br₂ | 70 | 332 |
          | ICl | 70 | 370 |
        choice:
          pick: key
          options:
            - id: a
              text: Br₂ and ICl
              why: In this pair the polar substance boils higher, so it does not show dispersion forces winning.
            - id: b
              text: Br₂ and HCl
              why: In this pair the polar substance boils lower. Any effect of its dipole is hidden by the difference in size.
            - id: c
              text: Cl₂ and ICl
              why: ICl is both more polar and more polarizable than Cl₂, so the two effects cannot be told apart.
            - id: d
              text: Cl₂ and Br₂
              why: Both are nonpolar, so this pair says nothing about the attractions between polar molecules.
        steps:
          - title: List the forces in each substance
            text: |
              All four have dispersion forces, which grow with the number of electrons. HCl and ICl join unlike atoms, so they have dipole–dipole forces too.
          - title: Decide what a fair test needs
            text: |
              @{need}
          - title: Find that pair in the table
            text: |
              @{found}
        takeaway: Check the size of the electron clouds before crediting a boiling point to polarity.
  - id: gases
    title: Gases and Their Mixtures
    cards:
      - title: The ideal gas law
        text: |
          Pressure, volume, amount and **kelvin** temperature are tied together by
          $$PV = nRT$$
          With $R = 0.08206$ L·atm/(mol·K), use liters and atmospheres. One atmosphere is 760 torr.

          A 2.00 L flask at 1.50 atm and 300 K holds
          $$n = \frac{(1.50)(2.00)}{(0.08206)(300)} = 0.122\ \text{mol}$$
          If that gas weighs 3.42 g, its molar mass is $3.42/0.122 = 28.0$ g/mol.
      - title: Each gas acts as if it were alone
        text: |
          In a mixture, each gas fills the whole volume and exerts its own **partial pressure**. The partial pressures add up to the total, and each is in proportion to moles. With 1 mol of He and 3 mol of Ar at 8 atm, helium's share is 2 atm.

          Above a liquid, one of the gases is its vapor. At equilibrium, that partial pressure depends **only on temperature**, as long as some liquid remains.
      - title: Moving particles, ideal and real
        text: |
          At one temperature, all gases have the same average kinetic energy, $\tfrac12 mv^2$, so lighter particles move faster. A faster gas has a broader, flatter distribution of speeds.

          The ideal gas law assumes that particles have no volume and no attractions. **Attractions** soften collisions with the walls and lower the pressure, most of all in a cold gas of polar or polarizable molecules. The particles' **own volume** raises the pressure, and matters when they are tightly crowded.
    problems:
      - id: speed-distributions
        title: Two gases in one flask
        skill: 3
        prompt: |
          A flask holds equal amounts of neon (20 g/mol) and krypton (84 g/mol) at a uniform temperature. The graph shows the distribution of speeds for each gas. Which gas gives curve 2, and how does its average kinetic energy compare with that of the other gas?
        figures:
          - alt: Curve 1 is tall and narrow, with its peak near 240 m/s. Curve 2 is low and broad, with its peak near 500 m/s.
            plot: |
              x 0..1200 "Speed (m/s)" step=300
              y 0..4 "Fraction of atoms" bare
              axes height=140
              fn 2257*x^2/244^3*exp(-(x/244)^2) "1" at=330
              fn 2257*x^2/500^3*exp(-(x/500)^2) "2" at=720
        choice:
          right: Neon, with the same average kinetic energy
          wrong:
            - text: Neon, with a greater average kinetic energy
              why: Neon atoms are faster, but their smaller mass offsets that exactly. Temperature alone sets the average kinetic energy.
            - text: Krypton, with the same average kinetic energy
              why: The horizontal axis is speed, not mass. The heavier atoms are the slower ones, on the left.
            - text: Krypton, with a smaller average kinetic energy
              why: A lower peak means that the speeds are more spread out, not that the atoms have less energy.
        steps:
          - title: Use the shared temperature
            text: |
              Average kinetic energy depends only on the kelvin temperature, so it is the same for both gases in the flask.
          - title: Work out which atoms move faster
            text: |
              For equal values of $\tfrac12 mv^2$, about a quarter of the mass needs about twice the speed. Neon is the faster gas.
          - title: Read the horizontal axis
            text: |
              Curve 2 peaks near 500 m/s, about twice the speed at the peak of curve 1, so it is neon.
        takeaway: At one temperature, lighter particles have higher speeds but not higher kinetic energies.
      - id: molar-mass-of-vapor
        title: Molar mass of a volatile liquid
        skill: 3
        kind: chain
        variants:
          - {m: 0.466, V: 250, t: 97, P: 740}
          - {m: 0.974, V: 350, t: 99, P: 750}
          - {m: 0.657, V: 275, t: 87, P: 725}
        let:
          T: t + 273
          n: P / 760 * V / 1000 / (0.08206 * T)
        prompt: |
          The vapor of a pure liquid fills a @{V} mL flask at @{t} °C and @{P} torr. The vapor has a mass of @{m} g. What is its molar mass? Assume ideal behavior, with $R = 0.08206$ L·atm/(mol·K) and 760 torr in 1 atm.
        choice:
          show: '@{sig(it, 2)} g/mol'
          right: {value: m / n}
          wrong:
            - value: m / n * t / T
              why: That uses @{t} for the temperature. The gas law needs kelvins.
            - value: m / (V / 1000) * 22.4
              why: That uses 22.4 L/mol, which holds only at 0 °C and 1 atm.
            - value: m / (V / 1000)
              why: That is the density in grams per liter. A liter of this vapor is far less than a mole.
        verify: near(m / answer * 8.314 * (t + 273) / (V * 1e-6), P * 133.32, 0.002)
        steps:
          - title: Match the units to the gas constant
            text: |
              The volume is @{fix(V / 1000, 3)} L, the temperature is $@{t} + 273 = @{T}$ K, and the pressure is $@{P}/760 \approx @{fix(P / 760, 3)}$ atm.
          - title: Count the moles of vapor
            text: |
              The gas law gives the amount without needing to know the substance.
              $$\begin{aligned} n = \frac{PV}{RT} &= \frac{(@{fix(P / 760, 3)})(@{fix(V / 1000, 3)})}{(0.08206)(@{T})} \\ &= @{sig(n, 3)}\ \text{mol} \end{aligned}$$
          - title: Divide the mass by the amount
            text: |
              The weighed vapor and the counted vapor are the same sample.
              $$\frac{@{m}\ \text{g}}{@{sig(n, 3)}\ \text{mol}} \approx @{sig(m / n, 2)}\ \text{g/mol}$$
        takeaway: The gas law counts the moles and a balance gives the grams, so together they give a molar mass.
      - id: equal-mass-mixture
        title: Partial pressure from equal masses
        skill: 3
        kind: chain
        variants:
          - {A: CH₄, MA: 16, B: SO₂, MB: 64, P: 3.0}
          - {A: He, MA: 4.0, B: Ne, MB: 20, P: 1.8}
          - {A: He, MA: 4.0, B: N₂, MB: 28, P: 6.4}
        let:
          x: MB / (MA + MB)
        prompt: |
          A rigid tank holds **equal masses** of @{A} (@{MA} g/mol) and @{B} (@{MB} g/mol) at a total pressure of @{P} atm. What is the partial pressure of @{A}? Assume ideal behavior.
        choice:
          show: '@{sig(it, 2)} atm'
          right: {value: x * P}
          wrong:
            - value: P / 2
              why: Equal masses are not equal moles, and pressure depends on the number of particles.
            - value: (1 - x) * P
              why: That gives the heavier gas the larger share. Its particles are fewer, so it exerts less pressure.
            - value: P * MA / MB
              why: That multiplies by the ratio of the molar masses. A mole fraction compares one gas with the total.
        verify: near(answer * MA, (P - answer) * MB)
        steps:
          - title: Choose a convenient mass and find the moles
            text: |
              Any mass gives the same ratio, so take @{MB} g of each. That is 1 mol of @{B}, and $@{MB}/@{MA} = @{MB / MA}$ mol of @{A}.
          - title: Find the mole fraction
            text: |
              Compare @{A} with all the gas in the tank.
              $$X = \frac{@{MB / MA}}{@{MB / MA} + 1} = @{fix(x, 3)}$$
          - title: Take that share of the total pressure
            text: |
              At one temperature every particle contributes equally, whatever its mass.
              $$@{fix(x, 3)} \times @{P} = @{sig(x * P, 2)}\ \text{atm}$$
        takeaway: Partial pressures follow moles, so among equal masses the lightest gas exerts the most.
      - id: joined-bulbs
        title: Opening the valve between two bulbs
        skill: 3
        kind: chain
        variants:
          - {V1: 1.0, P1: 6.0, V2: 3.0, P2: 2.0}
          - {V1: 2.0, P1: 4.5, V2: 3.0, P2: 1.5}
          - {V1: 1.0, P1: 1.0, V2: 4.0, P2: 4.0}
        let:
          V: V1 + V2
          a: P1 * V1 / V
          b: P2 * V2 / V
        prompt: |
          Two rigid bulbs hold helium and argon, as shown. The valve between them is opened, and the temperature stays constant. What is the final total pressure? Ignore the volume of the tube.
        figures:
          - alt: A @{V1} L bulb of helium at @{P1} atm is joined by a closed valve to a @{V2} L bulb of argon at @{P2} atm.
            diagram: |
              height 130
              circle 0,0 1.6 blue
              circle 5.7,0 2.1 orange
              line 1.6,0.15 3.6,0.15
              line 1.6,-0.15 3.6,-0.15
              line 2.6,-0.4 2.6,0.7 thick
              line 2.3,0.7 2.9,0.7 thick
              text 0,0 "He" "@{V1} L" "@{P1} atm"
              text 5.7,0 "Ar" "@{V2} L" "@{P2} atm"
        choice:
          show: '@{fix(it, 1)} atm'
          right: {value: a + b}
          wrong:
            - value: P1 + P2
              why: That adds the starting pressures, but each gas expands and its pressure falls.
            - value: (P1 + P2) / 2
              why: A plain average works only for equal volumes. The larger bulb counts for more.
            - value: (P1 * V2 + P2 * V1) / V
              why: That pairs each pressure with the other bulb's volume.
        verify: 'moles(p, v) = p * v / (0.08206 * 298); near(moles(answer, V1) + moles(answer, V2), moles(P1, V1) + moles(P2, V2))'
        steps:
          - title: Find the volume that each gas ends up in
            text: |
              Each gas spreads through both bulbs, so each fills $@{V1} + @{V2} = @{fix(V, 1)}$ L.
          - title: Expand each gas on its own
            text: |
              At a fixed amount and temperature, $PV$ stays constant.
              $$P_\text{He} = \frac{(@{P1})(@{V1})}{@{fix(V, 1)}} = @{fix(a, 1)}\ \text{atm}$$
              $$P_\text{Ar} = \frac{(@{P2})(@{V2})}{@{fix(V, 1)}} = @{fix(b, 1)}\ \text{atm}$$
          - title: Add the partial pressures
            text: |
              Now that the gases share one volume, their pressures add.
              $$@{fix(a, 1)} + @{fix(b, 1)} = @{fix(a + b, 1)}\ \text{atm}$$
        takeaway: Find each gas's pressure in the final volume before adding.
      - id: hydrogen-over-water
        title: A gas collected over water
        skill: 3
        kind: chain
        variants:
          - {V: 84.0, t: 26, P: 752, w: 25}
          - {V: 46.5, t: 22, P: 738, w: 20}
          - {V: 62.0, t: 29, P: 765, w: 30}
        let:
          T: t + 273
          c: V / 1000 / (62.36 * T)
        prompt: |
          Hydrogen from a reaction is collected over water at @{t} °C. With the water levels inside and outside the tube equal, the gas occupies @{V} mL. The room's pressure is @{P} torr, and the vapor pressure of water is @{w} torr. How much H₂ was collected? Use $R = 62.36$ L·torr/(mol·K).
        choice:
          show: '@{sci(it, 3)} mol'
          right: {value: (P - w) * c}
          wrong:
            - value: P * c
              why: That counts all the gas in the tube, including the water vapor.
            - value: (P + w) * c
              why: That adds the vapor pressure, but it is already part of the @{P} torr total.
            - value: (P - w) * c * T / 273
              why: That uses the standard temperature of 273 K. This gas is at @{T} K.
        verify: near(answer * 62.36 * (t + 273) / (V / 1000) + w, P)
        steps:
          - title: Decide what is in the tube
            text: |
              The hydrogen is mixed with water vapor. Equal water levels mean that the two together match the room's @{P} torr.
          - title: Find the pressure of the hydrogen alone
            text: |
              Partial pressures add, so take away the water's share.
              $$@{P} - @{w} = @{P - w}\ \text{torr}$$
          - title: Turn that pressure into moles
            text: |
              The hydrogen fills the whole @{fix(V / 1000, 4)} L, at @{T} K.
              $$\begin{aligned} n = \frac{PV}{RT} &= \frac{(@{P - w})(@{fix(V / 1000, 4)})}{(62.36)(@{T})} \\ &= @{sci((P - w) * c, 3)}\ \text{mol} \end{aligned}$$
        takeaway: Subtract the vapor pressure of water before using the gas law on a gas collected over it.
      - id: real-gas-pressure
        title: A measured pressure against the prediction
        skill: 3
        kind: chain
        variants:
          - {gas: NH₃, n: 1.00, V: 1.00, T: 350, P: 24.0, key: attract, side: below, cause: 'Polar NH₃ molecules attract one another strongly. A molecule near the wall is pulled back by its neighbors, so it strikes less hard.'}
          - {gas: He, n: 10.0, V: 1.00, T: 300, P: 278, key: size, side: above, cause: 'Helium atoms barely attract, but at this crowding they take up a real share of the tank. With less free space, they hit the walls more often.'}
          - {gas: Xe, n: 2.00, V: 1.00, T: 300, P: 37.5, key: attract, side: below, cause: 'Xenon atoms are very polarizable, so dispersion forces pull them back from the walls. That outweighs the effect of their size.'}
        let:
          ideal: n * 0.08206 * T / V
        prompt: |
          A rigid @{V} L tank holds @{n} mol of @{gas} gas at @{T} K. The measured pressure is @{P} atm. What mainly accounts for the difference from the ideal pressure? Use $R = 0.08206$ L·atm/(mol·K).
        choice:
          pick: key
          options:
            - id: attract
              text: The particles attract one another
              why: Attractions would lower the pressure, but the measured value is above the ideal @{sig(ideal, 3)} atm.
            - id: size
              text: The particles take up part of the volume
              why: Their own volume would raise the pressure, but the measured value is below the ideal @{sig(ideal, 3)} atm.
            - id: mass
              text: The particles' mass changes how hard they hit
              why: Heavier particles hit harder but less often, and the effects cancel. Mass does not appear in the gas law.
            - id: energy
              text: The particles lose energy with each collision
              why: At a steady temperature, the average kinetic energy does not run down.
        verify: 'Z = P * V / (n * 0.08206 * T); answer == (Z < 1 ? "attract" : "size")'
        steps:
          - title: Calculate the ideal pressure
            text: |
              This is what particles with no size and no attractions would exert.
              $$\begin{aligned} P &= \frac{(@{n})(0.08206)(@{T})}{@{V}} \\ &\approx @{sig(ideal, 3)}\ \text{atm} \end{aligned}$$
          - title: Note the direction of the difference
            text: |
              The measured @{P} atm is @{side} the prediction. Attractions lower a pressure and particle volume raises it, so the direction shows which one dominates.
          - title: Explain it with the particles
            text: |
              @{cause}
        takeaway: A pressure below the ideal value points to attractions, and one above it points to particle volume.
      - id: compress-over-liquid
        title: Compressing a gas above a liquid
        skill: 3
        kind: chain
        variants:
          - {liq: water, t: 60, w: 150, P: 550, k: 2, part: one half}
          - {liq: ethanol, t: 50, w: 220, P: 520, k: 3, part: one third}
          - {liq: hexane, t: 40, w: 280, P: 760, k: 2, part: one half}
        let:
          g: P - w
        prompt: |
          A cylinder holds N₂ gas, @{liq} vapor and a little liquid @{liq} at @{t} °C. The total pressure is @{P} torr, and the vapor pressure of @{liq} at this temperature is @{w} torr. A piston reduces the gas volume to @{part} of its original value at constant temperature. What is the total pressure once equilibrium is restored? Assume that no N₂ dissolves.
        choice:
          show: '@{commas(it)} torr'
          right: {value: k * g + w}
          wrong:
            - value: k * P
              why: That compresses the vapor like a fixed amount of gas. Some of it condenses, returning its pressure to @{w} torr.
            - value: k * g
              why: That is the nitrogen alone. Vapor is still present above the liquid.
            - value: g + k * w
              why: That raises the vapor's pressure and holds the nitrogen's fixed. Only the vapor can condense, so it is the other way around.
        verify: near((answer - w) / k + w, P)
        steps:
          - title: Split the starting pressure between the two gases
            text: |
              The vapor supplies @{w} torr, so nitrogen supplies $@{P} - @{w} = @{g}$ torr.
          - title: Compress the nitrogen
            text: |
              Its amount is fixed, so its pressure is inversely proportional to the volume.
              $$@{k} \times @{g} = @{k * g}\ \text{torr}$$
          - title: Let the vapor return to equilibrium
            text: |
              Vapor pressure depends only on temperature. Vapor condenses until it is back at @{w} torr, and the total is
              $$@{k * g} + @{w} = @{commas(k * g + w)}\ \text{torr}$$
        takeaway: A vapor in contact with its liquid keeps the same pressure when the volume changes.
  - id: solutions-and-separations
    title: Solutions and Separations
    cards:
      - title: Molarity counts moles in a liter
        text: |
          Molarity is moles of solute per liter of **solution**, so $n = MV$. To make one accurately, dissolve the solute in a volumetric flask and then fill to the mark.

          A salt separates into ions, so 0.20 M K₂CO₃ is 0.40 M in K⁺. Adding water changes the volume but not the moles. Diluting 50 mL of that solution to 200 mL leaves K⁺ at
          $$\frac{0.40 \times 50}{200} = 0.10\ \text{M}$$
          When solutions are mixed, add the moles and add the volumes.
      - title: What dissolves in what
        text: |
          A solute dissolves well when it can form attractions with the solvent like those that each gives up. Ions and small molecules with OH groups suit water. Long hydrocarbon chains suit nonpolar solvents such as hexane.

          Water holds ions by **ion–dipole** forces, turning its partially negative O toward a cation and an H toward an anion. As Coulomb's law predicts, a smaller or more highly charged ion is held more strongly.
      - title: Separating by attraction
        text: |
          In **chromatography**, a solvent carries a mixture over a stationary surface. A component that is attracted more to the surface lags behind. Its $R_f$ is its distance divided by the solvent's, both measured from the starting line. A spot that moves 3 cm while the solvent moves 5 cm has $R_f = 0.6$.

          In **distillation**, the component with weaker intermolecular forces has the higher vapor pressure. The first vapor collected is richer in it, though not pure.
    problems:
      - id: stock-for-ion
        title: Diluting a stock to a target ion concentration
        skill: 4
        variants:
          - {salt: CaCl₂, ion: Cl⁻, k: 2, C: 1.50, c: 0.120, V: 250.0}
          - {salt: Al(NO₃)₃, ion: NO₃⁻, k: 3, C: 0.800, c: 0.0600, V: 500.0}
          - {salt: Na₂SO₄, ion: Na⁺, k: 2, C: 0.500, c: 0.150, V: 100.0}
        let:
          n: c * V / 1000
        prompt: |
          What volume of @{C} M @{salt} must be diluted with water to make @{V} mL of a solution in which the concentration of @{ion} is @{c} M?
        number:
          answer: c * V / (k * C)
          decimals: 1
          unit: mL
          slips:
            - value: c * V / C
              why: That makes the salt @{c} M, so the ion would be @{k} times too concentrated.
            - value: c * V * k / C
              why: That multiplies by @{k}. Since each formula unit gives @{k} of these ions, less salt is needed, not more.
        verify: near(C * k * answer / V, c)
        steps:
          - title: Find the moles of the ion wanted
            text: |
              Multiply the target concentration by the final volume in liters.
              $$@{c} \times @{fix(V / 1000, 4)} = @{sig(n, 3)}\ \text{mol}$$
          - title: Find the moles of salt that supply it
            text: |
              Each @{salt} releases @{k} @{ion} ions.
              $$\frac{@{sig(n, 3)}}{@{k}} = @{sig(n / k, 3)}\ \text{mol}$$
          - title: Find the volume of stock that holds it
            text: |
              The added water brings no solute, so all of it comes from the stock.
              $$\frac{@{sig(n / k, 3)}\ \text{mol}}{@{C}\ \text{mol/L}} = @{sig(n / k / C, 3)}\ \text{L}$$
              That is @{fix(1000 * n / k / C, 1)} mL.
        takeaway: Convert between the ion and its salt before applying a dilution.
      - id: water-around-ion
        title: How water holds an ion
        skill: 5
        prompt: |
          A solution contains Mg²⁺ (radius 72 pm) and Ba²⁺ (radius 135 pm). Which ion attracts a neighboring water molecule more strongly, and which part of the molecule faces it?
        choice:
          right: Mg²⁺, with the O atom facing the ion
          wrong:
            - text: Mg²⁺, with the H atoms facing the ion
              why: The H atoms are partially positive, so a cation repels them.
            - text: Ba²⁺, with the O atom facing the ion
              why: A larger electron cloud helps dispersion forces, but this is an ion–dipole force, which weakens with distance.
            - text: Ba²⁺, with the H atoms facing the ion
              why: Water does not hydrogen bond to a cation, and the larger ion holds it less tightly.
        steps:
          - title: Find the charged ends of water
            text: |
              Oxygen is more electronegative than hydrogen and the molecule is bent, so the O side is partially negative. That side turns toward any cation.
          - title: Compare the charges of the ions
            text: |
              By Coulomb's law, an ion–dipole attraction depends on charge and on distance. Both ions are 2+, so charge cannot separate them.
          - title: Compare the distances
            text: |
              Water can get $135 - 72 = 63$ pm closer to the center of Mg²⁺, and is held more strongly there.
        takeaway: For equal charges, the smaller ion has the stronger ion–dipole attraction.
      - id: solution-particle-view
        title: Reading a particle view of a solution
        skill: 4
        kind: chain
        prompt: |
          The boxes show the ions in equal, tiny volumes of two solutions, with the water left out. The marks give only the sign of each ion's charge. Box 1 represents 0.10 M NaCl. Which solution could Box 2 represent?
        figures:
          - alt: Box 1 holds 2 cations and 2 anions. Box 2 holds 6 cations and 3 anions.
            diagram: |
              height 150
              rect 0,0 4.5,4 gray
              rect 5.3,0 9.8,4 gray
              text 2.25,-0.5 "Box 1"
              text 7.55,-0.5 "Box 2"
              circle 1,3 0.35 blue fill
              text 1,3 "+"
              circle 3.4,1 0.35 blue fill
              text 3.4,1 "+"
              circle 3.2,2.9 0.45 orange fill
              text 3.2,2.9 "−"
              circle 1.3,1.1 0.45 orange fill
              text 1.3,1.1 "−"
              circle 6,3.3 0.35 blue fill
              text 6,3.3 "+"
              circle 9,3.3 0.35 blue fill
              text 9,3.3 "+"
              circle 7.6,1.9 0.35 blue fill
              text 7.6,1.9 "+"
              circle 6,0.6 0.35 blue fill
              text 6,0.6 "+"
              circle 7.5,0.6 0.35 blue fill
              text 7.5,0.6 "+"
              circle 9.1,2.1 0.35 blue fill
              text 9.1,2.1 "+"
              circle 7.5,3.2 0.45 orange fill
              text 7.5,3.2 "−"
              circle 6.2,1.9 0.45 orange fill
              text 6.2,1.9 "−"
              circle 8.9,0.8 0.45 orange fill
              text 8.9,0.8 "−"
        choice:
          right: 0.15 M K₂SO₄
          wrong:
            - text: 0.30 M K₂SO₄
              why: That is the concentration of the cations. It takes two of them to make one formula unit.
            - text: 0.15 M MgCl₂
              why: That has the right total of ions, but with twice as many anions as cations.
            - text: 0.30 M MgCl₂
              why: A 2+ charge does not double the number of cations. This would show 6 cations and 12 anions.
        steps:
          - title: Use the ratio of ions to find the type of salt
            text: |
              Box 2 has 6 cations and 3 anions, two to one. K₂SO₄ gives that ratio, since sulfate stays in one piece. MgCl₂ gives the reverse.
          - title: Count formula units in each box
            text: |
              Box 1 holds 2 units of NaCl. The ions in Box 2 make 3 units of K₂SO₄.
          - title: Scale the known concentration
            text: |
              The volumes are equal, so molarity is in proportion to formula units.
              $$0.10 \times \frac{3}{2} = 0.15\ \text{M}$$
        takeaway: In a particle view, the ratio of ions gives the formula and the number of formula units gives the molarity.
      - id: chloride-after-mixing
        title: An ion supplied by two solutions
        skill: 4
        kind: chain
        variants:
          - {V1: 100, c1: 0.20, V2: 300, c2: 0.40}
          - {V1: 300, c1: 0.10, V2: 200, c2: 0.30}
          - {V1: 150, c1: 0.60, V2: 50, c2: 0.10}
        let:
          a: V1 * c1
          b: 2 * V2 * c2
          V: V1 + V2
        prompt: |
          A student mixes @{V1} mL of @{c1} M KCl with @{V2} mL of @{c2} M BaCl₂. No reaction occurs, and the volumes add. What is the concentration of Cl⁻ in the mixture?
        choice:
          show: '@{fix(it, 2)} M'
          right: {value: (a + b) / V}
          wrong:
            - value: (a + b / 2) / V
              why: That takes one Cl⁻ from each BaCl₂, which releases two.
            - value: c1 + 2 * c2
              why: That adds the two concentrations, but each solution is diluted by the other.
            - value: (c1 + 2 * c2) / 2
              why: That averages the two chloride concentrations as if the volumes were equal.
        verify: near(V1 * (answer - c1), V2 * (2 * c2 - answer))
        steps:
          - title: Count the chloride from each source
            text: |
              Milliliters times molarity gives millimoles. KCl supplies one Cl⁻ per formula unit, and BaCl₂ supplies two.
              $$@{V1} \times @{c1} = @{a}\ \text{mmol}$$
              $$2 \times @{V2} \times @{c2} = @{b}\ \text{mmol}$$
          - title: Spread the total through the combined volume
            text: |
              All of the ions now share @{V} mL.
              $$\frac{@{a} + @{b}}{@{V}} = @{fix((a + b) / V, 2)}\ \text{M}$$
          - title: Check against the starting solutions
            text: |
              They were @{c1} M and @{fix(2 * c2, 2)} M in chloride. The mixture lies between them, nearer the one with the larger volume.
        takeaway: When solutions are mixed, moles add but concentrations do not.
      - id: standard-too-strong
        title: Tracing an error in making a solution
        skill: 4
        kind: chain
        prompt: |
          A student calculates the mass of CuSO₄·5H₂O needed to make 100.0 mL of 0.200 M CuSO₄ in a volumetric flask. The finished solution turns out to be 0.215 M. Which of these could explain the result?
        choice:
          right: The crystals had lost some water before being weighed
          wrong:
            - text: The flask was wet with distilled water at the start
              why: Water is added up to the mark anyway, so neither the moles nor the final volume changes.
            - text: The flask was filled until the meniscus was above the mark
              why: The same solute in a larger volume would be less than 0.200 M.
            - text: Some of the crystals stayed behind on the weighing paper
              why: Fewer moles in the same volume would be less than 0.200 M.
        steps:
          - title: List the ways that a molarity can be too high
            text: |
              Molarity is $n/V$. Either the flask received too many moles of CuSO₄, or the final volume was under 100.0 mL.
          - title: Test the errors of handling
            text: |
              Overfilling raises $V$, and leaving solid behind lowers $n$. Both give a low result. Water already in the flask simply becomes part of the 100.0 mL.
          - title: Test the makeup of the solid
            text: |
              The calculation allowed for five waters in each formula unit. If some have gone, each gram holds more CuSO₄ than assumed, so $n$ is too high.
        takeaway: Trace each error to its effect on the moles or on the final volume.
      - id: two-layer-extraction
        title: Two alcohols between two solvents
        skill: 5
        prompt: |
          Small amounts of octanol, CH₃(CH₂)₇OH, and glycerol, HOCH₂CH(OH)CH₂OH, are shaken with water and hexane, C₆H₁₄. The two solvents then separate into layers. Where is most of each solute?
        choice:
          right: Octanol in the hexane, glycerol in the water
          wrong:
            - text: Octanol in the water, glycerol in the hexane
              why: Glycerol would have to give up the hydrogen bonds of three OH groups, and hexane can replace none of them.
            - text: Both in the water, as both have OH groups
              why: One OH group cannot make up for an eight-carbon chain, which comes between water molecules without hydrogen bonding to them.
            - text: Both in the hexane, as both have carbon chains
              why: Every carbon in glycerol carries an OH group, so it has almost no nonpolar surface.
        steps:
          - title: Describe what each solvent offers
            text: |
              Water offers hydrogen bonds. Hexane is nonpolar and offers only dispersion forces.
          - title: Weigh the polar part of each solute against the rest
            text: |
              Glycerol has three OH groups on three carbons. Octanol has one OH group on eight carbons, so most of it resembles hexane.
          - title: Pair similar attractions
            text: |
              Glycerol hydrogen bonds with water along its whole length. Octanol's chain mixes freely with hexane through dispersion forces, so the two solutes end up in different layers.
        takeaway: Solubility depends on the balance of polar and nonpolar parts in the whole molecule.
      - id: first-distillate
        title: The first liquid from a distillation
        skill: 5
        kind: chain
        prompt: |
          A mixture of equal moles of butanol, CH₃(CH₂)₃OH, and diethyl ether, CH₃CH₂OCH₂CH₃, is distilled. Both have the formula C₄H₁₀O. Which describes the first liquid collected, and the boiling temperature of the mixture left in the flask as distillation continues?
        choice:
          right: Mostly ether, and the temperature rises
          wrong:
            - text: Mostly ether, and the temperature falls
              why: Removing the more volatile liquid leaves a mixture with a lower vapor pressure, which must be hotter to boil.
            - text: Mostly butanol, and the temperature falls
              why: Hydrogen bonds hold butanol in the liquid, so it is the less volatile component.
            - text: Half of each, and the temperature is steady
              why: Equal molar masses give similar dispersion forces, but only butanol has an O–H group.
        steps:
          - title: Compare the attractions of the two isomers
            text: |
              Their dispersion forces are similar. Butanol has an H on its oxygen and forms hydrogen bonds with itself. All of the ether's H atoms are on carbon.
          - title: Decide which dominates the vapor
            text: |
              The ether is held less tightly, so it has the higher vapor pressure. The first vapor to condense is mostly ether.
          - title: Follow what stays behind
            text: |
              The flask grows richer in butanol. Its contents must get hotter and hotter for their vapor pressure to match the room's pressure.
        takeaway: Distillation removes the weakly attracted component first and leaves a higher-boiling mixture.
      - id: silica-plate
        title: Interpreting a chromatogram
        skill: 5
        kind: chain
        variants:
          - {o: 1, lo: 3, hi: 6, f: 9}
          - {o: 2, lo: 5, hi: 9, f: 10}
          - {o: 1, lo: 2, hi: 7, f: 10}
        prompt: |
          Two compounds of similar size are separated on a plate coated with polar silica, using a nonpolar solvent. The scale shows height above the bottom edge of the plate. What is the $R_f$ value of the **more polar** compound? ($R_f$ is the distance moved by a compound divided by the distance moved past the start by the solvent.)
        figures:
          - alt: The starting line is at @{o} cm, the two spots are at @{lo} cm and @{hi} cm, and the solvent front is at @{f} cm.
            plot: |
              x 0..6 hidden
              y 0..11 "Height (cm)" step=1
              axes height=210
              line 0,@{o} 3.6,@{o} white
              line 0,@{f} 3.6,@{f} white dashed
              text 3.7,@{o} "start" right
              text 3.7,@{f} "solvent front" right
              point 1.8,@{lo} orange
              point 1.8,@{hi} orange
        choice:
          show: '@{fix(it, 2)}'
          right: {value: (lo - o) / (f - o)}
          wrong:
            - value: (hi - o) / (f - o)
              why: That is the upper spot, which traveled with the nonpolar solvent and so is the less polar compound.
            - value: lo / f
              why: That measures from the bottom edge. The compound began at the starting line, @{o} cm up.
            - value: (f - lo) / (f - o)
              why: That measures from the spot up to the solvent front, which is the distance it did not travel.
        verify: near(o + answer * (f - o), min(lo, hi))
        steps:
          - title: Decide which spot is the more polar compound
            text: |
              A polar compound is attracted to the polar silica more than to the nonpolar solvent. It spends more time stuck in place, so it is the lower spot, at @{lo} cm.
          - title: Measure both distances from the starting line
            text: |
              The spot moved $@{lo} - @{o} = @{lo - o}$ cm while the solvent moved $@{f} - @{o} = @{f - o}$ cm.
          - title: Take the ratio
            text: |
              A small value means strong attraction to the plate.
              $$R_f = \frac{@{lo - o}}{@{f - o}} \approx @{fix((lo - o) / (f - o), 2)}$$
        takeaway: The component most like the stationary phase moves least.
  - id: light-and-concentration
    title: Light and Concentration
    cards:
      - title: A photon's energy decides what it can do
        text: |
          A photon of wavelength $\lambda$ carries energy
          $$E = h\nu = \frac{hc}{\lambda}$$
          For 600 nm, or $6.00 \times 10^{-7}$ m, that is $3.31 \times 10^{-19}$ J. Multiplying by Avogadro's number gives 199 kJ for a mole of photons.

          **Microwaves** change how molecules rotate. **Infrared** photons have more energy and make bonds vibrate. **Visible** (400 to 700 nm) and **ultraviolet** photons have still more, and move electrons to higher levels.
      - title: Absorbance counts particles in the beam
        text: |
          The Beer–Lambert law says that
          $$A = \varepsilon b c$$
          where $b$ is the path length, $c$ is the concentration, and $\varepsilon$ is how strongly the species absorbs at that wavelength.

          With one cuvette and one wavelength, absorbance is proportional to concentration. If a 0.20 M standard reads 0.50, a sample that reads 0.35 is
          $$0.20 \times \frac{0.35}{0.50} = 0.14\ \text{M}$$
      - title: Getting a trustworthy reading
        text: |
          Choose a wavelength where the species of interest absorbs strongly and nothing else does, because absorbances add.

          The instrument knows only how much light arrives. Anything that blocks or scatters light reads as extra absorbance, and anything that dilutes the sample lowers the reading.

          If a sample was diluted on purpose, the reading describes the diluted solution. Scale it back up at the end.
    problems:
      - id: transition-from-frequency
        title: What an absorbed photon does
        skill: 6
        kind: chain
        variants:
          - {nu: 6.4e13, key: vib, region: 'a few micrometers, longer than visible light but far short of a millimeter, so it is infrared', does: 'Infrared photons match the gaps between vibrational levels, so the bond stretches and shrinks with more energy.'}
          - {nu: 2.3e11, key: rot, region: 'over a millimeter, so it is a microwave', does: 'Microwave photons carry very little energy, enough only to reach a higher rotational level.'}
          - {nu: 2.0e15, key: ele, region: '150 nm, shorter than visible light, so it is ultraviolet', does: 'Ultraviolet photons carry enough energy to lift a valence electron to a higher level.'}
        prompt: |
          A CO molecule absorbs a photon of frequency @{sci(nu, 2)} s⁻¹. Which change takes up most of the photon's energy? The speed of light is $3.0 \times 10^8$ m/s, and visible light spans about 400 to 700 nm.
        choice:
          pick: key
          options:
            - id: rot
              text: The molecule rotates faster
              why: Rotational steps match microwaves, with wavelengths of about a millimeter or more. This photon has far more energy.
            - id: vib
              text: The bond vibrates more strongly
              why: Vibrational steps match infrared light, with wavelengths of some micrometers, and this photon is far from that range.
            - id: ele
              text: A valence electron is excited
              why: That takes visible or ultraviolet light. This photon has a longer wavelength and too little energy.
            - id: core
              text: A core electron is ejected
              why: Removing a 1s electron from C or O takes an X-ray, with a wavelength of a few nanometers or less.
        verify: 'eV = 4.136e-15 * nu; answer == (eV < 0.001 ? "rot" : eV < 1.6 ? "vib" : eV < 100 ? "ele" : "core")'
        steps:
          - title: Turn the frequency into a wavelength
            text: |
              A wavelength can be compared with the visible range.
              $$\lambda = \frac{3.0 \times 10^8}{@{sci(nu, 2)}} \approx @{sci(3e8 / nu, 2)}\ \text{m}$$
          - title: Place it in the spectrum
            text: |
              That is @{region}.
          - title: Match the region to a kind of transition
            text: |
              @{does}
        takeaway: Rotation, vibration and electronic excitation take microwave, infrared and visible or ultraviolet photons in turn.
      - id: choose-wavelength
        title: Choosing a wavelength for a mixture
        skill: 6
        prompt: |
          The graph shows the absorption spectra of dyes X and Y. A drink contains both, in unknown amounts. Which wavelength is best for finding the concentration of **X** from a single absorbance reading?
        figures:
          - alt: X has a peak of absorbance 0.9 at 450 nm and a peak of 0.6 at 630 nm, and is near zero at 540 nm. Y has one broad peak of 0.8 at 490 nm, absorbs about 0.4 at 450 nm, and is zero beyond 600 nm. The curves cross near 470 nm.
            plot: |
              x 400..700 "Wavelength (nm)" step=50
              y 0..1 "Absorbance" step=0.2
              axes legend
              fn 0.9*exp(-((x - 450)/35)^2) + 0.6*exp(-((x - 630)/35)^2) "X"
              fn 0.8*exp(-((x - 490)/45)^2) "Y" dashed
        choice:
          right: 630 nm, at the smaller peak of X
          wrong:
            - text: 450 nm, at the tallest peak of X
              why: X absorbs most strongly there, but Y absorbs there too and would be counted as X.
            - text: 470 nm, where the two spectra cross
              why: Where the curves cross, both dyes contribute, and one reading cannot separate them.
            - text: 540 nm, where X transmits the most
              why: X lets nearly all of that light through, so the reading would hardly change with its concentration.
        steps:
          - title: Find where the reading responds to X
            text: |
              A sensitive measurement needs strong absorption by X. That points to one of its two peaks, at 450 nm or 630 nm.
          - title: Check each peak for interference
            text: |
              The instrument reads the sum of both dyes' absorbances. Y absorbs substantially at 450 nm and not at all at 630 nm.
          - title: Choose the reading with only one unknown
            text: |
              At 630 nm the absorbance is proportional to the concentration of X alone, which is worth a slightly smaller signal.
        takeaway: In a mixture, measure where only the species of interest absorbs, even if that is not its tallest peak.
      - id: bond-breaking-wavelength
        title: Light that can break a bond
        skill: 6
        kind: chain
        variants:
          - {mol: Cl₂, D: 243}
          - {mol: O₂, D: 498}
          - {mol: HI, D: 298}
        let:
          E: D * 1000 / 6.022e23
          L: 6.626e-34 * 2.998e8 / E
        prompt: |
          The bond energy of @{mol} is @{D} kJ/mol. Which wavelengths of light have enough energy per photon to break the bond in one molecule?

          Use $h = 6.626 \times 10^{-34}$ J·s, $c = 2.998 \times 10^8$ m/s and $N_A = 6.022 \times 10^{23}\ \text{mol}^{-1}$.
        choice:
          show: '@{fix(it[1], 0)} nm or @{it[2] < 0 ? "shorter" : "longer"}'
          right: {value: '[L * 1e9, -1]'}
          wrong:
            - value: '[L * 1e9, 1]'
              why: The threshold is right, but a longer wavelength means less energy in each photon.
            - value: '[L * 2e9, -1]'
              why: That halves the bond energy to share it between two atoms. One photon must supply all of it.
            - value: '[L * 2e9, 1]'
              why: That halves the bond energy, and also takes longer waves to be more energetic. None of these photons is enough.
        verify: near(119627 / answer[1], D, 0.001) and 119627 / (answer[1] + 10 * answer[2]) > D
        steps:
          - title: Find the energy of one bond
            text: |
              One photon acts on one molecule, so convert to joules and divide by Avogadro's number.
              $$\frac{@{commas(D * 1000)}}{6.022 \times 10^{23}} = @{sci(E, 4)}\ \text{J}$$
          - title: Find the wavelength with exactly that energy
            text: |
              Rearrange $E = hc/\lambda$, where $hc = 1.9865 \times 10^{-25}$ J·m.
              $$\begin{aligned} \lambda &= \frac{1.9865 \times 10^{-25}}{@{sci(E, 4)}} \\ &= @{sci(L, 3)}\ \text{m} \end{aligned}$$
          - title: Decide which side of the threshold works
            text: |
              Energy rises as wavelength falls, so the light must be @{fix(L * 1e9, 0)} nm or shorter.
        takeaway: A minimum photon energy sets a maximum wavelength.
      - id: calibration-and-dilution
        title: A diluted sample on a calibration line
        skill: 6
        kind: chain
        variants:
          - {A: 0.30, v: 5.00, V: 25.00}
          - {A: 0.40, v: 10.00, V: 25.00}
          - {A: 0.20, v: 25.00, V: 100.0}
        let:
          c: A / 5
        prompt: |
          The graph is a calibration line for Ni²⁺(aq). A student dilutes @{v} mL of a nickel plating solution to @{V} mL. Under the same conditions as the standards, the diluted solution has an absorbance of @{A}. What is [Ni²⁺] in the original plating solution?
        figures:
          - alt: A straight calibration line passes through the origin and reaches an absorbance of 0.50 at 0.10 M.
            plot: |
              x 0..0.12 "Concentration (M)" step=0.02
              y 0..0.6 "Absorbance" step=0.1
              line 0,0 0.12,0.6
              scatter 0.025,0.125 0.05,0.25 0.075,0.375 0.1,0.5
        choice:
          show: '@{sig(it, 2)} M'
          right: {value: c * V / v}
          wrong:
            - value: c
              why: That is the diluted solution in the cuvette, not the original.
            - value: c * v / V
              why: That dilutes the sample a second time. The original must be more concentrated than what was measured.
            - value: c * (V - v) / v
              why: That uses the volume of water added. The nickel is spread through the whole @{V} mL.
        verify: near(answer * v / V / 0.10 * 0.50, A)
        steps:
          - title: Get the slope of the calibration line
            text: |
              The line passes through the origin and reaches 0.50 at 0.10 M, so absorbance rises by $0.50/0.10 = 5.0$ for each mole per liter.
          - title: Find the concentration in the cuvette
            text: |
              The reading belongs to the diluted solution.
              $$c = \frac{@{A}}{5.0} = @{sig(c, 2)}\ \text{M}$$
          - title: Undo the dilution
            text: |
              The same moles of nickel were once in only @{v} mL.
              $$@{sig(c, 2)} \times \frac{@{V}}{@{v}} = @{sig(c * V / v, 2)}\ \text{M}$$
        takeaway: A calibration line gives the concentration in the cuvette, and the dilution factor takes you back to the sample.
      - id: cuvette-error
        title: An error in a spectrophotometer reading
        skill: 6
        kind: chain
        prompt: |
          A student measures five standard solutions of a dye and plots the results. Which error best explains the reading for the 6 µM standard?
        figures:
          - alt: Standards of 2, 4, 8 and 10 micromolar have absorbances of 0.16, 0.32, 0.64 and 0.80. The 6 micromolar standard reads 0.37.
            plot: |
              x 0..12 "Concentration (µM)" step=2
              y 0..1 "Absorbance" step=0.2
              scatter 2,0.16 4,0.32 6,0.37 8,0.64 10,0.8
        choice:
          right: The cuvette still held rinse water when it was filled
          wrong:
            - text: The cuvette had a fingerprint in the path of the light
              why: A smudge keeps light from the detector, which would put the point above the line.
            - text: The cuvette still held drops of the 10 µM standard
              why: That would make the sample stronger than 6 µM and raise its absorbance.
            - text: The instrument was not zeroed before the series began
              why: That would shift all five readings by the same amount, but the other four line up with the origin.
        steps:
          - title: Predict the reading from the other standards
            text: |
              Four points lie on a line through the origin with a slope of $0.80/10 = 0.080$ per µM. At 6 µM it gives $6 \times 0.080 = 0.48$.
          - title: Interpret the direction of the error
            text: |
              The reading is under 0.40, so too much light got through. In this one trial there were fewer dye molecules in the beam than intended.
          - title: Find an error that acts that way
            text: |
              Leftover water dilutes that sample alone. A smudge or a stronger leftover solution would raise the reading, and a bad zero would move every point.
        takeaway: Dilution lowers an absorbance, and anything that blocks light raises it.
      - id: manganese-in-steel
        title: Analyzing steel by color
        skill: 6
        kind: chain
        variants:
          - {m: 0.250, V: 100.0, A: 0.60, b: 0.50}
          - {m: 0.400, V: 250.0, A: 0.72, b: 2.00}
          - {m: 0.160, V: 200.0, A: 0.84, b: 2.00}
        let:
          c: A / (2400 * b)
          n: c * V / 1000
          p: 100 * n * 54.9 / m
        prompt: |
          A @{m} g sample of steel is dissolved, and all of its manganese (54.9 g/mol) is converted to MnO₄⁻ (118.9 g/mol) in @{V} mL of solution. In a @{b} cm cuvette, the absorbance is @{A}. At the wavelength used, only MnO₄⁻ absorbs, with a molar absorptivity of 2,400 M⁻¹ cm⁻¹. What is the mass percent of Mn in the steel?
        choice:
          show: '@{sig(it, 2)}%'
          right: {value: p}
          wrong:
            - value: p * 118.9 / 54.9
              why: That weighs the whole MnO₄⁻ ion. Its oxygen was not part of the steel.
            - value: p * b
              why: That assumes a 1 cm path, but this cuvette is @{b} cm across.
            - value: p * 1000 / V
              why: That treats the molarity as a number of moles, as if there were a full liter of solution.
        verify: near(2400 * b * (answer / 100 * m / 54.9) / (V / 1000), A)
        steps:
          - title: Turn the absorbance into a concentration
            text: |
              Rearrange $A = \varepsilon bc$, keeping the path length.
              $$\begin{aligned} c &= \frac{@{A}}{(2400)(@{b})} \\ &= @{sci(c, 3)}\ \text{M} \end{aligned}$$
          - title: Find the moles in the whole solution
            text: |
              Each MnO₄⁻ ion holds one Mn atom from the steel.
              $$\begin{aligned} n &= (@{sci(c, 3)})(@{fix(V / 1000, 4)}) \\ &= @{sci(n, 3)}\ \text{mol} \end{aligned}$$
          - title: Compare the manganese with the sample by mass
            text: |
              At 54.9 g/mol, that is @{sig(n * 54.9, 3)} g of Mn.
              $$\frac{@{sig(n * 54.9, 3)}}{@{m}} \approx @{sig(p, 2)}\%$$
        takeaway: Go from absorbance to concentration, then through the solution's volume to moles and mass.
