skills:
  - Tell point, line and planar defects apart
  - Find how many vacancies a crystal holds at a temperature
  - Convert between weight percent and atom percent
  - Use Fick's first law for steady diffusion
  - Relate diffusion coefficients to temperature and activation energy
  - Estimate the time and depth of a carburizing treatment
lessons:
  - id: imperfect-crystals
    title: Imperfect Crystals
    cards:
      - title: Points, lines and planes
        text: |
          **Point** defects involve single sites: a missing atom (**vacancy**), a foreign atom on a host site (**substitutional**), or an atom between sites (**interstitial**).

          A **dislocation** is a line defect. Its **Burgers vector** gives the slip that it carries, and is the same all along it. The dislocation is **edge** where its line is perpendicular to that vector, **screw** where it is parallel, and **mixed** elsewhere. An edge dislocation is the end of an extra half-plane.

          **Planar** defects include **grain boundaries**, between differently oriented crystals, and **twin boundaries**, between mirror images.
        figures:
          - alt: Vertical atomic planes bend around an extra half-plane that comes down from the top and ends inside the crystal.
            diagram: |
              height 130
              curve -2,4 -1.8,2 -1.5,0 gray
              curve -1,4 -0.8,2 -0.5,0 gray
              curve 1,4 0.8,2 0.5,0 gray
              curve 2,4 1.8,2 1.5,0 gray
              line 0,4 0,2 orange thick
              point 0,2 orange
              text 0,4.5 "extra half-plane"
      - title: Heat makes vacancies
        text: |
          At equilibrium, the fraction of atomic sites that are empty is about
          $$\frac{N_v}{N} = e^{-Q_v/(kT)}$$
          Here $Q_v$ is the energy to form one vacancy, $T$ is in **kelvins**, and $k = 8.62 \times 10^{-5}$ eV/K.

          At 1160 K, $kT$ is 0.100 eV. With $Q_v = 1.2$ eV, the fraction is $e^{-12}$, about 6 sites in a million. To get a count, multiply by the sites in a unit volume, $N = \rho N_A/M$.
    problems:
      - id: name-four-defects
        title: Four observations of defects
        skill: 1
        prompt: |
          Match each observation in a metal to the defect that it shows.
        match:
          - left: Carbon sits in a gap among iron atoms
            right: Interstitial point defect
            why: The small atom occupies a place that is not a site of the host lattice.
          - left: Zinc sits where a copper atom would
            right: Substitutional point defect
            why: An atom of similar size has taken over one host site.
          - left: A sheet of atoms ends inside a grain
            right: Line defect
            why: The crystal is disturbed only along the sheet's edge, which is an edge dislocation.
          - left: Two regions meet as mirror images
            right: Planar defect
            why: The stacking changes across a whole surface, which is a twin boundary.
        steps:
          - title: Ask how far each disturbance extends
            text: |
              A single carbon or zinc atom affects one spot. Two mirrored regions meet over a surface, so that defect is planar.
          - title: Look at where the unfinished sheet misfits
            text: |
              Most of the sheet is an ordinary atomic plane with ordinary neighbors. Only its edge is wrongly bonded, so the defect is a line.
          - title: Sort the foreign atoms by their sites
            text: |
              Zinc replaces a host atom, so it is substitutional. Carbon squeezes between host atoms, so it is interstitial.
        takeaway: Classify a defect by the shape of the region in which atoms have the wrong neighbors.
      - id: vacancies-per-million
        title: Empty sites in a hot metal
        skill: 2
        variants:
          - {Q: 0.90, C: 950}
          - {Q: 0.68, C: 600}
          - {Q: 1.10, C: 900}
        let:
          T: C + 273
          z: Q / (8.62e-5 * T)
        prompt: |
          Forming a vacancy in a metal takes @{Q} eV. At equilibrium at @{C} °C, how many sites in every million are vacant? Use $k = 8.62 \times 10^{-5}$ eV/K, take 0 °C as 273 K, and take the pre-exponential factor as 1.
        number:
          answer: 1e6 * exp(-z)
          significant: 3
          slips:
            - value: 1e6 * exp(-Q / (8.62e-5 * C))
              why: That uses the Celsius temperature. Thermal energy is proportional to the temperature in kelvins.
        verify: near(8.62e-5 * (C + 273) * log(1e6 / answer), Q)
        steps:
          - title: Find the thermal energy scale
            text: |
              The absolute temperature is @{T} K. Multiplying by $k$ gives $kT \approx @{sig(8.62e-5 * T, 5)}$ eV.
          - title: Compare the cost of a vacancy with it
            text: |
              The larger this ratio, the rarer vacancies are.
              $$\frac{Q_v}{kT} = \frac{@{Q}}{@{sig(8.62e-5 * T, 5)}} \approx @{fix(z, 3)}$$
          - title: Apply the vacant fraction to a million sites
            text: |
              Each site is empty with the probability $e^{-Q_v/(kT)}$.
              $$10^6 \times e^{-@{fix(z, 3)}} \approx @{sig(1e6 * exp(-z), 3)}$$
        takeaway: Even in a very hot metal, only a tiny fraction of the sites are vacant.
      - id: character-of-a-loop
        title: The character of a dislocation loop
        skill: 1
        kind: chain
        prompt: |
          A circular dislocation loop lies in its slip plane, seen here from above. Its Burgers vector is $b$. What is the dislocation's character at P, Q and R, in that order?
        figures:
          - alt: A circular loop has P at its top, Q at its upper right and R at its rightmost point. The Burgers vector b points to the right.
            diagram: |
              height 160
              circle 0,0 3 blue
              arrow -1,0 1,0 "b" orange mid above
              point 0,3 "P" above
              point 3<45 "Q" above-right
              point 3,0 "R" right
        choice:
          right: Screw, mixed, edge
          wrong:
            - text: Edge, mixed, screw
              why: That compares the Burgers vector with the radius. It must be compared with the line itself, which runs along the tangent.
            - text: Edge, edge, edge
              why: The Burgers vector is the same everywhere, but the line turns, so the angle between them changes.
            - text: Mixed, mixed, mixed
              why: A curved line is mixed in most places, but it is pure wherever its tangent is parallel or perpendicular to the Burgers vector.
        steps:
          - title: Find the direction of the line at each point
            text: |
              The dislocation runs along the circle's tangent. That is horizontal at P, slanted at Q and vertical at R.
          - title: Compare each tangent with the Burgers vector
            text: |
              The vector is horizontal all around the loop. So the line is parallel to it at P, at 45° at Q, and perpendicular at R.
          - title: Name the character from the angle
            text: |
              Parallel means screw and perpendicular means edge. At Q the vector has a part of each kind, so the character is mixed.
        takeaway: A dislocation keeps one Burgers vector, so its character changes as its line curves.
      - id: vacancies-in-a-volume
        title: Counting vacancies in a small sample
        skill: 2
        kind: chain
        variants:
          - {name: gold, rho: 18.5, M: 197.0, Q: 0.94, T: 1100}
          - {name: aluminum, rho: 2.60, M: 26.98, Q: 0.68, T: 800}
          - {name: silver, rho: 10.0, M: 107.9, Q: 1.10, T: 1000}
        let:
          N: rho * 6.022e23 / M * 1e-12
          z: Q / (8.62e-5 * T)
        prompt: |
          At @{T} K, @{name} has a density of @{rho} g/cm³. Its molar mass is @{M} g/mol, and a vacancy takes @{Q} eV to form. About how many vacancies does a grain of volume $10^{-12}$ cm³ hold at equilibrium?

          Use $k = 8.62 \times 10^{-5}$ eV/K, $N_A = 6.022 \times 10^{23}$ per mole, and a pre-exponential factor of 1.
        choice:
          show: $@{sci(it, 2)}$
          right: {value: N * exp(-z)}
          wrong:
            - value: N
              why: That is the number of atomic sites. Only a small fraction of them are empty.
            - value: N * M * exp(-z)
              why: That multiplies grams by Avogadro's number without first dividing by the molar mass.
            - value: N * exp(-Q / (8.62e-5 * (T - 273)))
              why: That converts the temperature to Celsius. The exponent needs kelvins.
        verify: 'near(answer * exp(Q / (8.62e-5 * T)) * M / 6.022e11, rho)'
        steps:
          - title: Count the atomic sites in the grain
            text: |
              Its mass is $@{rho} \times 10^{-12}$ g. Dividing by @{M} g/mol and multiplying by $N_A$ gives $N \approx @{sci(N, 3)}$.
          - title: Find the fraction that are empty
            text: |
              The thermal energy $kT$ is @{sig(8.62e-5 * T, 4)} eV, so the exponent is $-@{fix(z, 3)}$.
              $$e^{-@{fix(z, 3)}} \approx @{sci(exp(-z), 3)}$$
          - title: Apply that fraction to the sites
            text: |
              A rare defect is still numerous, because there are so many sites. The product is about $@{sci(N * exp(-z), 2)}$ vacancies.
        takeaway: The exponential gives a fraction of sites, and the density turns that fraction into a count.
      - id: formation-energy-from-a-ratio
        title: A formation energy from two quenches
        skill: 2
        kind: chain
        variants:
          - {A: 800, B: 1000, n: 16}
          - {A: 600, B: 800, n: 27}
          - {A: 1000, B: 1250, n: 19}
        let:
          u: 1 / A - 1 / B
          Q: 8.62e-5 * log(n) / u
        prompt: |
          Two identical wires are held at @{A} K and @{B} K, and then quenched so fast that all their vacancies are trapped. The extra resistivity caused by vacancies is proportional to their number, and is @{n} times as large in the hotter wire.

          What is the energy to form a vacancy? Use $k = 8.62 \times 10^{-5}$ eV/K.
        number:
          answer: Q
          decimals: 2
          unit: eV
          slips:
            - value: Q / log(10)
              why: That uses a base-10 logarithm to undo a power of $e$.
            - value: 8.62e-5 * log(n) * (B - A)
              why: That takes the reciprocal of the temperature difference. It is the difference of the reciprocals that is needed.
        verify: near(exp(-answer / (8.62e-5 * B)) / exp(-answer / (8.62e-5 * A)), n)
        steps:
          - title: Divide the two vacancy fractions
            text: |
              The number of sites and the resistivity per vacancy both cancel. Taking the logarithm of the ratio leaves
              $$\ln(@{n}) = \frac{Q_v}{k}\left(\frac{1}{@{A}} - \frac{1}{@{B}}\right)$$
          - title: Evaluate the temperature term
            text: |
              The two reciprocals are close, so keep several figures. Their difference is $@{sci(u, 4)}$ per kelvin.
          - title: Solve for the energy
            text: |
              Multiply by $k$ and divide by that difference.
              $$\frac{8.62 \times 10^{-5} \times \ln(@{n})}{@{sci(u, 4)}} \approx @{fix(Q, 2)}\ \text{eV}$$
        takeaway: A ratio at two temperatures gives the energy in an exponential law without any absolute count.
  - id: composition-and-steady-flow
    title: Composition and Steady Flow
    cards:
      - title: Weighing and counting
        text: |
          **Weight percent** (wt%) is an element's share of the mass. **Atom percent** (at%) is its share of the atoms. To convert, imagine a convenient sample: 100 g if you know wt%, or 100 mol if you know at%.

          Take 20 wt% of an element of 10 g/mol in a host of 40 g/mol. In 100 g, there are $20/10 = 2$ mol of the first and $80/40 = 2$ mol of the host. So the light element makes up 50 at%.
      - title: Flux follows the slope
        text: |
          The **flux** $J$ is the mass crossing a unit area each second. By **Fick's first law**, it runs down the concentration gradient.
          $$J = -D\frac{\Delta C}{\Delta x}$$
          With the **diffusion coefficient** $D$ in m²/s and $C$ in kg/m³, the flux is in kg/(m²·s). An area $A$ passes the mass $JAt$ in a time $t$.

          In a **steady state**, nothing builds up, so the same flux crosses every layer. A drop of 2 kg/m³ over 1 mm with $D = 10^{-10}$ m²/s drives $2 \times 10^{-7}$ kg/(m²·s).
    problems:
      - id: weight-to-atom-percent
        title: A light element counted by atoms
        skill: 3
        variants:
          - {A: lithium, B: aluminum, w: 2.5, M: 6.94, H: 26.98}
          - {A: carbon, B: iron, w: 3.2, M: 12.01, H: 55.85}
          - {A: beryllium, B: copper, w: 1.9, M: 9.01, H: 63.55}
        let:
          p: w / M
          q: (100 - w) / H
        prompt: |
          An alloy is @{w} wt% @{A} (@{M} g/mol), and the rest is @{B} (@{H} g/mol). What percentage of its atoms are @{A}?
        number:
          answer: 100 * p / (p + q)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * p / q
              why: That compares @{A} with @{B} alone. A percentage of the atoms needs the total of both.
            - value: 100 * w * M / (w * M + (100 - w) * H)
              why: That multiplies the masses by the molar masses. Moles come from dividing.
        verify: near(100 * answer * M / (answer * M + (100 - answer) * H), w)
        steps:
          - title: Choose a sample that makes the masses easy
            text: |
              In 100 g of alloy, there are @{w} g of @{A} and @{100 - w} g of @{B}.
          - title: Turn each mass into moles
            text: |
              Moles are proportional to numbers of atoms.
              $$\frac{@{w}}{@{M}} \approx @{sig(p, 4)}\ \text{mol}$$
              $$\frac{@{100 - w}}{@{H}} \approx @{sig(q, 4)}\ \text{mol}$$
          - title: Take the share of the total
            text: |
              Light atoms count for more by number than by mass.
              $$\frac{@{sig(p, 4)}}{@{sig(p, 4)} + @{sig(q, 4)}} \approx @{fix(100 * p / (p + q), 1)}\%$$
        takeaway: The lighter element of a binary alloy always has a larger atom percent than weight percent.
      - id: charge-for-a-compound
        title: Weighing out an intermetallic
        skill: 3
        kind: chain
        variants:
          - {A: aluminum, B: nickel, M: 26.98, H: 58.69, m: 500}
          - {A: tin, B: niobium, M: 118.71, H: 92.91, m: 250}
          - {A: gold, B: copper, M: 196.97, H: 63.55, m: 80}
        let:
          W: M + 3 * H
        prompt: |
          You need @{m} g of a compound with three @{B} atoms (@{H} g/mol) for each @{A} atom (@{M} g/mol). What mass of @{A} should you melt, if none is lost?
        number:
          answer: m * M / W
          decimals: 1
          unit: g
          slips:
            - value: m / 4
              why: That takes a quarter of the atoms as a quarter of the mass, but the two kinds of atom differ in mass.
            - value: m * M / (M + H)
              why: That pairs the atoms one to one, leaving out two of the three @{B} atoms.
        verify: near((m - answer) / H / (answer / M), 3)
        steps:
          - title: Weigh a sample with the right count of atoms
            text: |
              Take 3 mol of @{B} and 1 mol of @{A}.
              $$3 \times @{H} + @{M} = @{W}\ \text{g}$$
          - title: Find the share by mass
            text: |
              The @{A} is 25 at% of that sample, but its mass fraction is
              $$\frac{@{M}}{@{W}} \approx @{fix(M / W, 4)}$$
          - title: Scale to the batch
            text: |
              The fraction is the same in any amount of the compound.
              $$@{m} \times @{fix(M / W, 4)} \approx @{fix(m * M / W, 1)}\ \text{g}$$
        takeaway: A chemical formula gives atom fractions, which must become mass fractions before anything is weighed.
      - id: flux-from-a-profile
        title: Carbon flux through a plate
        skill: 4
        variants:
          - {p: 10, q: 4, L: 4, D: 3.0}
          - {p: 12, q: 2, L: 5, D: 1.8}
          - {p: 8, q: 2, L: 2, D: 2.5}
        let:
          g: (p - q) / L * 1000
        prompt: |
          The graph shows the steady carbon concentration through a hot steel plate, in which $D = @{D} \times 10^{-11}$ m²/s. What is the size of the carbon flux, in micrograms per square meter per second? (1 µg is $10^{-9}$ kg.)
        figures:
          - alt: The concentration falls in a straight line from @{p} kg per cubic meter at a depth of 0 to @{q} at @{L} mm.
            plot: |
              x 0..6 "Depth (mm)" step=1
              y 0..14 "C (kg/m³)" step=2
              line 0,@{p} @{L},@{q}
              point 0,@{p}
              point @{L},@{q}
        number:
          answer: round(D * g / 100, 6)
          unit: µg/(m²·s)
          slips:
            - value: D * p / L * 10
              why: That uses the concentration at one face. Diffusion is driven by the difference between the faces.
            - value: D * g / 1e5
              why: That leaves the thickness in millimeters, although the coefficient is in square meters per second.
        verify: 'near(ode(f(t, y) = -answer * 1e-9 / (D * 1e-11), 0, p, L / 1000), q)'
        steps:
          - title: Read the drop across the plate
            text: |
              The concentration falls from @{p} to @{q} kg/m³ over @{L} mm, which is @{L / 1000} m.
          - title: Find the size of the gradient
            text: |
              The line is straight, so one slope holds throughout.
              $$\frac{@{p} - @{q}}{@{L / 1000}} = @{g}\ \text{kg/m}^4$$
          - title: Multiply by the diffusion coefficient
            text: |
              In kg/(m²·s), the flux toward the low side is
              $$@{D} \times 10^{-11} \times @{g} = @{sci(D * g * 1e-11, 2)}$$
              That is @{round(D * g / 100, 6)} µg/(m²·s).
        takeaway: A steady flux depends on the slope of the concentration profile, not on its height.
      - id: membrane-area
        title: Sizing a hydrogen membrane
        skill: 4
        kind: chain
        variants:
          - {L: 0.20, p: 2.0, q: 0.4, m: 90, D: 1.0}
          - {L: 0.10, p: 1.5, q: 0.3, m: 250, D: 1.2}
          - {L: 0.25, p: 2.6, q: 0.6, m: 120, D: 0.8}
        let:
          J: D * 1e-8 * (p - q) / (L / 1000)
          r: m / 3.6e6
        prompt: |
          A palladium foil @{L} mm thick must pass @{m} g of hydrogen per hour at steady state. The hydrogen concentrations just inside its two faces are @{p} and @{q} kg/m³, and $D = @{sci(D * 1e-8, 2)}$ m²/s. What area of foil is needed?
        number:
          answer: r / J
          significant: 3
          unit: m²
          slips:
            - value: r / J * (p - q) / p
              why: That ignores the hydrogen at the outlet face, which reduces the gradient.
            - value: 60 * r / J
              why: That divides the hourly mass by 60. The flux is per second, so divide by 3600.
        verify: 'near(integrate("answer * D * 1e-8 * (p - q) / L * 1e6", 0, 3600), m)'
        steps:
          - title: Find what each square meter can pass
            text: |
              The gradient has the size
              $$\frac{@{p} - @{q}}{@{L} \times 10^{-3}} = @{round((p - q) / L * 1000)}\ \text{kg/m}^4$$
              Multiplying by $D$ gives a flux of $@{sci(J, 3)}$ kg/(m²·s).
          - title: Put the demand in matching units
            text: |
              The flux is in kilograms and seconds.
              $$\frac{@{m / 1000}}{3600} \approx @{sci(r, 4)}\ \text{kg/s}$$
          - title: Divide the demand by the flux
            text: |
              The flow is the flux times the area, so
              $$A = \frac{@{sci(r, 4)}}{@{sci(J, 3)}} \approx @{sig(r / J, 3)}\ \text{m}^2$$
        takeaway: Flux is a rate per unit area, so a required flow divided by the flux gives the area.
      - id: gain-from-a-barrier
        title: The effect of a barrier layer
        skill: 4
        kind: chain
        variants:
          - {L: 2.0, c: 0.10, n: 80}
          - {L: 3.0, c: 0.20, n: 45}
          - {L: 4.0, c: 0.25, n: 112}
        let:
          W: c * n
        prompt: |
          Hydrogen leaks steadily through a metal wall @{L} mm thick. A coating @{c} mm thick is added, in which the diffusion coefficient is 1/@{n} of the metal's.

          Hydrogen is equally soluble in both, and the concentrations at the two outer surfaces are the same as before. What percentage of the original flux remains?
        number:
          answer: round(100 * L / (L + W), 6)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * L / W
              why: That puts the whole concentration drop across the coating. The metal still takes part of it.
            - value: 100 / n
              why: That compares the coefficients alone, as if the whole wall were replaced by coating material.
            - value: 100 * L / (L + c)
              why: That counts the extra thickness but not the slower diffusion in it.
        verify: 'C = root("(1 - x) / (n * c) - x / L", 0, 1); near(answer, 100 * C)'
        steps:
          - title: Use the fact that one flux crosses both layers
            text: |
              Nothing accumulates at the interface. Each layer therefore takes a concentration drop of $J\,\Delta x/D$, and the two drops add up to the fixed total.
          - title: Replace the coating with an equivalent thickness of metal
            text: |
              The same flux needs a gradient @{n} times as steep in the coating. It acts like this much more metal.
              $$@{n} \times @{c} = @{W}\ \text{mm}$$
          - title: Compare the effective thicknesses
            text: |
              For a fixed total drop, the flux is inversely proportional to thickness.
              $$\frac{@{L}}{@{L} + @{W}} = @{fix(100 * L / (L + W), 1)}\%$$
        takeaway: Layers in series add their values of thickness divided by diffusion coefficient, like resistors.
  - id: temperature-and-time
    title: Temperature and Time
    cards:
      - title: Diffusion is thermally activated
        text: |
          An atom needs an **activation energy** $Q$ to jump, so the diffusion coefficient climbs steeply with the absolute temperature.
          $$D = D_0 e^{-Q/(RT)}$$
          With $R = 8.314$ J/(mol·K), $Q$ must be in J/mol. A plot of $\ln D$ against $1/T$ is a straight line of slope $-Q/R$. For two temperatures,
          $$\ln\frac{D_2}{D_1} = \frac{Q}{R}\left(\frac{1}{T_1} - \frac{1}{T_2}\right)$$
          Each factor of ten in $D$ adds 2.303 to its natural logarithm.
      - title: Carbon soaking into a surface
        text: |
          In **carburizing**, steel with the carbon content $C_0$ has its surface held at $C_s$. Fick's second law gives the content $C$ at a depth $x$ after a time $t$.
          $$\frac{C_s - C}{C_s - C_0} = \operatorname{erf}(z)$$
          $$z = \frac{x}{2\sqrt{Dt}}$$
          The **error function**, erf, is read from a table. It is about 0.5 at $z = 0.48$, so the halfway content lies near $x = \sqrt{Dt}$. For fixed concentrations, $x^2/(Dt)$ stays constant.
        figures:
          - alt: Carbon content falls from the surface value toward the original value with depth. The profile after four times as long reaches twice as deep.
            plot: |
              x 0..4 "Depth" bare
              y 0..1.2 "Carbon" bare
              axes height=130 nogrid
              fn 1 - 0.8*erf(x) "t" at=0.7
              fn 1 - 0.8*erf(x/2) "4t" dashed at=1.4
              ytick 1 "C_s"
              ytick 0.2 "C_0"
    problems:
      - id: coefficient-at-a-temperature
        title: A diffusion coefficient in a furnace
        skill: 5
        variants:
          - {C: 950}
          - {C: 1000}
          - {C: 1075}
        let:
          T: C + 273
          z: 142000 / (8.314 * T)
        prompt: |
          For carbon in FCC iron, take $D_0 = 2.0 \times 10^{-5}$ m²/s and $Q = 142$ kJ/mol. What is the diffusion coefficient at @{C} °C? Use $R = 8.314$ J/(mol·K), and take 0 °C as 273 K.
        choice:
          show: $@{sci(it, 2)}$ m²/s
          right: {value: 2e-5 * exp(-z)}
          wrong:
            - value: 2e-5 * exp(-142000 / (8.314 * C))
              why: That puts degrees Celsius into the exponent, which needs an absolute temperature.
            - value: 2e-5 * exp(-z / 1000)
              why: That leaves the activation energy in kilojoules, while the gas constant is in joules.
            - value: exp(-z)
              why: That is the exponential factor alone. It must multiply $D_0$.
        verify: near(8.314 * (C + 273) * log(2e-5 / answer), 142000)
        steps:
          - title: Match the units to the gas constant
            text: |
              It uses joules and kelvins, so take 142,000 J/mol and @{T} K.
          - title: Form the exponent
            text: |
              It compares the barrier with the thermal energy, and has no unit.
              $$\frac{142{,}000}{8.314 \times @{T}} \approx @{fix(z, 3)}$$
          - title: Scale down the pre-exponential factor
            text: |
              The exponential $e^{-@{fix(z, 3)}}$ is $@{sci(exp(-z), 3)}$. Multiplying by $D_0$ gives $@{sci(2e-5 * exp(-z), 2)}$ m²/s.
        takeaway: An Arrhenius exponent needs kelvins and the same energy unit above and below.
      - id: time-for-a-deeper-case
        title: The time for a deeper case
        skill: 6
        variants:
          - {t: 4, p: 0.6, q: 0.9}
          - {t: 2, p: 0.4, q: 1.0}
          - {t: 5, p: 0.5, q: 0.8}
        let:
          r: round(q / p, 6)
        prompt: |
          After @{t} h of carburizing, a thick gear has 0.40 wt% carbon at a depth of @{p} mm. How much **longer** must it stay in the same furnace for that content to reach a depth of @{q} mm?
        number:
          answer: round(t * r^2 - t, 6)
          unit: h
          slips:
            - value: t * r - t
              why: That makes depth proportional to time. It grows only with the square root of time.
            - value: t * r^2
              why: That is the total time. The first @{t} h have already passed.
        verify: near(erf(p / sqrt(t)), erf(q / sqrt(t + answer)))
        steps:
          - title: Find what must stay the same
            text: |
              All three concentrations are unchanged, so $x/\sqrt{Dt}$ is too. At one temperature, the time is proportional to the square of the depth.
          - title: Scale the total time
            text: |
              The depth grows by the factor $@{q}/@{p} = @{r}$.
              $$@{t} \times @{r}^2 = @{round(t * r^2, 6)}\ \text{h}$$
          - title: Remove the time already spent
            text: |
              The clock runs from the start of carburizing, so $@{round(t * r^2, 6)} - @{t} = @{round(t * r^2 - t, 6)}$ h remain.
        takeaway: Diffusing twice as deep takes four times as long.
      - id: energy-from-an-arrhenius-plot
        title: An activation energy from a plot
        skill: 5
        kind: chain
        variants:
          - {a: 0.7, b: 1.0, p: -12, q: -15}
          - {a: 0.7, b: 1.1, p: -11, q: -14}
          - {a: 0.7, b: 1.1, p: -11, q: -16}
        let:
          s: (p - q) / (b - a) * 1000
          Q: 8.314 * log(10) * s / 1000
        prompt: |
          The graph shows the base-10 logarithm of a solute's diffusion coefficient, in m²/s, against $1000/T$. What is the activation energy? Use $R = 8.314$ J/(mol·K).
        figures:
          - alt: A straight line falls from a logarithm of @{p} where 1000 over T is @{a} to @{q} where it is @{b}.
            plot: |
              x 0.6..1.2 "1000/T (1/K)" step=0.1
              y -17..-10 "log_{10} D" step=1
              line @{a},@{p} @{b},@{q}
              point @{a},@{p}
              point @{b},@{q}
        number:
          answer: Q
          significant: 3
          unit: kJ/mol
          slips:
            - value: Q / log(10)
              why: That treats the vertical axis as a natural logarithm. A base-10 slope must be multiplied by 2.303.
            - value: Q / 1000
              why: That reads the horizontal axis as $1/T$ and misses its factor of 1000.
        verify: near(exp(-answer * a / 8.314) / exp(-answer * b / 8.314), 10^(p - q))
        steps:
          - title: Measure the slope against the reciprocal temperature
            text: |
              The axis shows $1000/T$, so the run in $1/T$ is only @{round((b - a) / 1000, 8)} per kelvin.
              $$\frac{@{q} - (@{p})}{@{round((b - a) / 1000, 8)}} = -@{round(s)}\ \text{K}$$
          - title: Relate that slope to the energy
            text: |
              A base-10 logarithm is the natural one divided by $\ln(10) \approx 2.303$.
              $$\log D = \log D_0 - \frac{Q}{2.303R} \cdot \frac{1}{T}$$
          - title: Solve for the activation energy
            text: |
              Multiply the size of the slope by $R\ln(10)$, which is 0.019144 kJ/(mol·K).
              $$0.019144 \times @{round(s)} \approx @{sig(Q, 3)}\ \text{kJ/mol}$$
        takeaway: Before using an Arrhenius slope, check the base of the logarithm and the scale of the temperature axis.
      - id: carburizing-time
        title: The time to reach a carbon target
        skill: 6
        kind: chain
        variants:
          - {C0: 0.20, Cs: 1.20, C: 0.458, d: 0.8, D: 2.0, z: 0.8}
          - {C0: 0.10, Cs: 1.10, C: 0.422, d: 1.0, D: 3.0, z: 0.7}
          - {C0: 0.15, Cs: 1.15, C: 0.546, d: 0.5, D: 1.6, z: 0.6}
        let:
          t: (d / 1000 / (2 * z))^2 / (D * 1e-11)
        prompt: |
          A thick steel part with @{C0} wt% carbon has its surface held at @{Cs} wt%. With $D = @{D} \times 10^{-11}$ m²/s, how long does it take to reach @{C} wt% at a depth of @{d} mm?

          | $z$ | erf $z$ | $z$ | erf $z$ |
          |---|---|---|---|
          | 0.2 | 0.223 | 0.6 | 0.604 |
          | 0.3 | 0.329 | 0.7 | 0.678 |
          | 0.4 | 0.428 | 0.8 | 0.742 |
          | 0.5 | 0.520 | 0.9 | 0.797 |
        number:
          answer: t / 3600
          decimals: 1
          unit: h
          slips:
            - value: 4 * t / 3600
              why: That leaves out the 2 in $2\sqrt{Dt}$, which makes the time four times too long.
            - value: t / 3600 * (z / root("erf(x) - (C - C0) / (Cs - C0)", 0, 2))^2
              why: That sets the error function equal to the share of the rise already made. It equals the share still to come.
        verify: 'w = sqrt(4 * D * 1e-5 * answer * 3600); near(C0 + (Cs - C0) * 2 / (w * sqrt(pi)) * integrate(f(u) = exp(-(u / w)^2), d, 30), C, 0.002)'
        steps:
          - title: Express the target as a share of the whole difference
            text: |
              The error function is 0 at the surface and 1 deep inside, so measure down from the surface value.
              $$\frac{@{Cs} - @{C}}{@{Cs} - @{C0}} = @{fix((Cs - C) / (Cs - C0), 3)}$$
              The table gives $z = @{z}$.
          - title: Find the diffusion length that this needs
            text: |
              Rearrange $z = x/(2\sqrt{Dt})$, with the depth in meters.
              $$\sqrt{Dt} = \frac{@{d / 1000}}{2 \times @{z}} \approx @{sci(d / 2000 / z, 3)}\ \text{m}$$
          - title: Solve for the time
            text: |
              Square that length and divide by $D$.
              $$\frac{(@{sci(d / 2000 / z, 3)})^2}{@{D} \times 10^{-11}} \approx @{sci(t, 3)}\ \text{s}$$
              At 3600 s to the hour, that is @{fix(t / 3600, 1)} h.
        takeaway: The concentrations fix the argument of the error function, and that one number links depth with time.
      - id: hotter-furnace
        title: A deeper case in a hotter furnace
        skill: 6
        kind: chain
        variants:
          - {A: 1170, B: 1270, t: 8, n: 1.5}
          - {A: 1180, B: 1250, t: 6, n: 1.2}
          - {A: 1150, B: 1280, t: 10, n: 2}
        let:
          z: 142000 / 8.314 * (1 / A - 1 / B)
          r: exp(z)
        prompt: |
          Carburizing a shaft for @{t} h at @{A} K gives a certain case depth. How long is needed at @{B} K for a case @{n} times as deep, with the same surface, core and target carbon contents?

          Use $Q = 142$ kJ/mol and $R = 8.314$ J/(mol·K).
        number:
          answer: t * n^2 / r
          decimals: 1
          unit: h
          slips:
            - value: t * n / r
              why: That scales the time with the depth, where it should scale with the depth squared.
            - value: t * n^2 * A / B
              why: That makes diffusion proportional to temperature. It rises exponentially.
            - value: t * n^2 * r
              why: That lengthens the time for faster diffusion. A larger coefficient shortens it.
        verify: 'g(T, h) = sqrt(exp(-142000 / (8.314 * T)) * h); near(g(B, answer) / g(A, t), n)'
        steps:
          - title: Find how much faster carbon moves
            text: |
              In a ratio, $D_0$ cancels, and $Q/R$ is 17,080 K.
              $$17{,}080\left(\frac{1}{@{A}} - \frac{1}{@{B}}\right) \approx @{fix(z, 3)}$$
              So $D$ grows by the factor $e^{@{fix(z, 3)}} \approx @{fix(r, 2)}$.
          - title: Find how much more diffusion the depth needs
            text: |
              With the same contents, $x^2/(Dt)$ is fixed. So the product $Dt$ must grow by $@{n}^2 = @{n^2}$.
          - title: Combine the two factors
            text: |
              The time supplies whatever the larger coefficient does not.
              $$t = \frac{@{t} \times @{n^2}}{@{fix(r, 2)}} \approx @{fix(t * n^2 / r, 1)}\ \text{h}$$
        takeaway: A diffusion profile depends on the product of coefficient and time, so heat can be traded for hours.
