skills:
  - Work with the rotational levels of a two-atom molecule
  - Compare the populations of levels at a given temperature
  - Relate a metal's Fermi energy to its density of electrons
  - Find how likely an electron state is to be filled
  - Tell kinds of solid apart by their energy bands
  - Link a band gap to the color of an LED
lessons:
  - id: rotating-molecules
    title: Rotating Molecules in a Warm Gas
    cards:
      - title: Rotation comes in steps
        text: |
          Two atoms a distance $r$ apart turn about their center of mass with $I = \mu r^2$, where $\mu = m_1m_2/(m_1 + m_2)$. Angular momentum is quantized, so for $J = 0, 1, 2$ and so on,
          $$E_J = BJ(J + 1) \qquad B = \frac{\hbar^2}{2I}$$
          A photon changes $J$ by one. The jump between $J - 1$ and $J$ has the energy $2BJ$, so the spectral **lines** are evenly spaced by $2B$. With $B = 1$ meV, they lie at 2, 4 and 6 meV.
        figures:
          - alt: Rotational levels for J from 0 to 3 lie at 0, 2B, 6B and 12B.
            diagram: |
              height 140
              line 0,0 6,0
              line 0,1 6,1
              line 0,3 6,3
              line 0,6 6,6
              text -1.3,0 "J = 0"
              text -1.3,1 "J = 1"
              text -1.3,3 "J = 2"
              text -1.3,6 "J = 3"
              text 7,0 "0"
              text 7,1 "2B"
              text 7,3 "6B"
              text 7,6 "12B"
      - title: Higher states are rarer
        text: |
          In equilibrium at a temperature $T$, the chance of each **state** is proportional to the **Boltzmann factor** $e^{-E/kT}$. A level that contains $g$ states gets $g$ shares.
          $$\frac{N_2}{N_1} = \frac{g_2}{g_1}\,e^{-(E_2 - E_1)/kT}$$
          With $k = 8.617 \times 10^{-5}$ eV/K, $kT$ is 25 meV at 290 K. A single state 50 meV up then has $e^{-2} \approx 0.135$ of the lowest one's population.

          A rotational level has $g = 2J + 1$ orientations, so it can hold more molecules than the levels below it.
    problems:
      - id: rotational-photon
        title: The photon from a slowing molecule
        skill: 1
        variants:
          - {name: carbon monoxide, a: 12, b: 16, r: 0.113, J: 3}
          - {name: lithium hydride, a: 1, b: 7, r: 0.160, J: 4}
          - {name: silicon monoxide, a: 28, b: 16, r: 0.151, J: 2}
        let:
          mu: a * b / (a + b)
          B: 0.00209 / (mu * r^2)
        prompt: |
          A rigid @{name} molecule has atoms of @{a} u and @{b} u, a distance of @{r} nm apart. What photon energy does it emit in going from $J = @{J}$ to $J = @{J - 1}$? For a mass of 1 u, $\hbar^2/(2m)$ is 0.00209 meV nm².
        number:
          answer: 2 * J * B
          significant: 3
          unit: meV
          slips:
            - value: J * (J + 1) * B
              why: That is the whole energy of the upper level, but the molecule is still rotating afterward.
            - value: 2 * J * B * mu / (a + b)
              why: That uses the total mass. The atoms circle their center of mass, which calls for the reduced mass.
        verify: 'I = a * (r * b / (a + b))^2 + b * (r * a / (a + b))^2; near(answer, 0.00209 / I * (J * (J + 1) - (J - 1) * J))'
        steps:
          - title: Find the mass that sets the inertia
            text: |
              Both atoms move, so use the reduced mass, in u.
              $$\mu = \frac{@{a} \times @{b}}{@{a} + @{b}} \approx @{sig(mu, 4)}$$
          - title: Find the rotational constant
            text: |
              It is $\hbar^2/(2\mu r^2)$, which in meV is
              $$B = \frac{0.00209}{@{sig(mu, 4)} \times @{r}^2} \approx @{sig(B, 4)}$$
          - title: Take the gap between the levels
            text: |
              The product $J(J + 1)$ falls from @{J * (J + 1)} to @{J * (J - 1)}, a change of @{2 * J}.
              $$@{2 * J} \times @{sig(B, 4)} \approx @{sig(2 * J * B, 3)}\ \text{meV}$$
        takeaway: A rotational photon's energy is proportional to the quantum number of the upper level.
      - id: temperature-from-populations
        title: A gas as its own thermometer
        skill: 2
        variants:
          - {E: 0.289, p: 15}
          - {E: 0.193, p: 8}
          - {E: 0.069, p: 20}
        let:
          X: log(100 / p)
          T: E / (8.617e-5 * X)
        prompt: |
          In a gas at equilibrium, there are @{p} molecules in the first excited vibrational state for every 100 in the ground state. These are single states, @{E} eV apart. What is the temperature? Use $k = 8.617 \times 10^{-5}$ eV/K.
        number:
          answer: T
          significant: 3
          unit: K
          slips:
            - value: E / 8.617e-5
              why: That sets $kT$ equal to the gap, which would give 37 excited molecules for every 100.
            - value: T * log(10)
              why: The Boltzmann factor is a power of $e$, so it needs a natural logarithm.
        verify: near(100 * exp(-E / (8.617e-5 * answer)), p)
        steps:
          - title: Match the ratio to a Boltzmann factor
            text: |
              Each level is one state, so there are no extra weights.
              $$e^{-\Delta E/kT} = @{p / 100}$$
          - title: Undo the exponential
            text: |
              Its logarithm says how many times $kT$ fits into the gap.
              $$\frac{\Delta E}{kT} = -\ln(@{p / 100}) \approx @{sig(X, 4)}$$
          - title: Solve for the temperature
            text: |
              Divide the gap by that number and by $k$.
              $$\frac{@{E}}{@{sig(X, 4)} \times 8.617 \times 10^{-5}} \approx @{sig(T, 3)}\ \text{K}$$
        takeaway: The logarithm of the population ratio of two states measures their gap in units of kT.
      - id: bond-from-spectrum
        title: A bond length from a row of lines
        skill: 1
        kind: chain
        variants:
          - {name: hydrogen chloride, mu: 0.980, s: 2.59, J: 3}
          - {name: hydrogen fluoride, mu: 0.957, s: 5.10, J: 3}
          - {name: hydrogen bromide, mu: 0.995, s: 2.07, J: 4}
        let:
          r: sqrt(0.00209 / (mu * s / 2))
        prompt: |
          The plot shows three neighboring lines in the rotational spectrum of @{name}, whose reduced mass is @{mu} u. Treating it as rigid, what is its bond length? For a mass of 1 u, $\hbar^2/(2m)$ is 0.00209 meV nm².
        figures:
          - alt: Lines lie at photon energies of @{round(J * s, 2)}, @{round((J + 1) * s, 2)} and @{round((J + 2) * s, 2)} millielectron volts.
            plot: |
              x @{round((J - 0.6) * s, 2)}..@{round((J + 2.6) * s, 2)} "Photon energy (meV)" ticks=@{round(J * s, 2)},@{round((J + 1) * s, 2)},@{round((J + 2) * s, 2)}
              y 0..1.2 "Absorption" bare
              axes height=100 nogrid
              line @{J * s},0 @{J * s},0.8 blue thick
              line @{(J + 1) * s},0 @{(J + 1) * s},0.9 blue thick
              line @{(J + 2) * s},0 @{(J + 2) * s},1 blue thick
        number:
          answer: r
          significant: 3
          unit: nm
          slips:
            - value: r / sqrt(2)
              why: That takes the spacing as $B$, but neighboring lines are $2B$ apart.
            - value: r / sqrt(J)
              why: That treats the first line shown as the jump from $J = 0$, but lower lines lie off the plot.
        verify: 'E(j) = 0.00209 * j * (j + 1) / (mu * answer^2); near(E(J + 1) - E(J), (J + 1) * s)'
        steps:
          - title: Measure what does not depend on the line numbers
            text: |
              We are not told which jumps these are, but any two neighbors are $2B$ apart.
              $$2B = @{round((J + 1) * s, 2)} - @{round(J * s, 2)} = @{s}\ \text{meV}$$
          - title: Relate the constant to the bond
            text: |
              So $B = @{s / 2}$ meV. Since $B = \hbar^2/(2\mu r^2)$, the squared length is $\hbar^2/(2\mu B)$.
          - title: Put in the values
            text: |
              With the mass in u and the energy in meV,
              $$r = \sqrt{\frac{0.00209}{@{mu} \times @{s / 2}}} \approx @{sig(r, 3)}\ \text{nm}$$
        takeaway: The spacing of rotational lines gives the moment of inertia, and so the length of the bond.
      - id: two-rotational-populations
        title: Comparing two rotational levels
        skill: 2
        kind: chain
        variants:
          - {B: 1.3, a: 1, b: 4, T: 300}
          - {B: 0.24, a: 1, b: 3, T: 20}
          - {B: 2.5, a: 2, b: 5, T: 500}
        let:
          D: round(B * (b * (b + 1) - a * (a + 1)), 6)
          X: D / (0.08617 * T)
          G: (2 * b + 1) / (2 * a + 1)
        prompt: |
          A gas of molecules made of two different atoms is at @{T} K. Their rotational levels are $E_J = @{B}J(J + 1)$ meV. What is the number with $J = @{b}$ divided by the number with $J = @{a}$? Use $k = 0.08617$ meV/K.
        number:
          answer: G * exp(-X)
          significant: 3
          slips:
            - value: exp(-X)
              why: That compares single states. Each level contains $2J + 1$ of them.
            - value: G * exp(-B * b * (b + 1) / (0.08617 * T))
              why: That uses the upper level's whole energy, instead of its height above $J = @{a}$.
            - value: exp(-X) / G
              why: That gives the extra orientations to the lower level.
        verify: 'w(j) = exp(-B * j * (j + 1) / (0.08617 * T)); near(answer * sumOf(f(m) = w(a), -a, a), sumOf(g(m) = w(b), -b, b))'
        steps:
          - title: Find the gap between the levels
            text: |
              The products $J(J + 1)$ are @{b * (b + 1)} and @{a * (a + 1)}.
              $$\Delta E = @{B}(@{b * (b + 1)} - @{a * (a + 1)}) = @{D}\ \text{meV}$$
          - title: Compare one state in each level
            text: |
              $$\frac{\Delta E}{kT} = \frac{@{D}}{0.08617 \times @{T}} \approx @{sig(X, 4)}$$
              So each upper state is $e^{-@{sig(X, 4)}} \approx @{sig(exp(-X), 3)}$ times as likely as each lower one.
          - title: Weight by the numbers of states
            text: |
              The levels have @{2 * b + 1} and @{2 * a + 1} orientations.
              $$\frac{@{2 * b + 1}}{@{2 * a + 1}}\,e^{-@{sig(X, 4)}} \approx @{sig(G * exp(-X), 3)}$$
        takeaway: A level's population is its Boltzmann factor times the number of states that it contains.
      - id: busiest-rotational-level
        title: The most crowded level
        skill: 2
        kind: chain
        variants:
          - {B: 0.238, T: 310}
          - {B: 1.30, T: 600}
          - {B: 0.238, T: 500}
        let:
          q: 0.08617 * T
          J: sqrt(q / (2 * B)) - 0.5
        prompt: |
          Molecules made of two different atoms have the rotational levels $E_J = BJ(J + 1)$, with $B = @{B}$ meV. Which value of $J$ is the most common in a gas at @{T} K? Use $k = 0.08617$ meV/K.
        choice:
          show: '$J = @{it}$'
          right: {value: round(J)}
          wrong:
            - value: '0'
              why: That is the likeliest single state, but higher levels contain more states.
            - value: round(sqrt(q / B + 0.25) - 0.5)
              why: That level has about the average energy, $kT$. The distribution has a long tail, so its peak is lower.
            - value: round(2 * J + 1)
              why: That is $2J + 1$ at the peak, the number of states in that level.
        verify: 'w(j) = (2 * j + 1) * exp(-B * j * (j + 1) / (0.08617 * T)); countOf(f(j) = w(j) > w(answer), 0, 60) == 0'
        steps:
          - title: Write the population of a level
            text: |
              The number of states grows with $J$, while the chance of each one falls.
              $$N \propto (2J + 1)\,e^{-BJ(J + 1)/kT}$$
          - title: Find where the two trends balance
            text: |
              Treat $J$ as continuous and use the product rule. The derivative is zero when
              $$2 - \frac{B}{kT}(2J + 1)^2 = 0$$
          - title: Solve, and take the nearest level
            text: |
              Here $kT \approx @{sig(q, 4)}$ meV, so
              $$2J + 1 = \sqrt{\frac{2 \times @{sig(q, 4)}}{@{B}}} \approx @{fix(2 * J + 1, 1)}$$
              The nearest whole number is $J = @{round(J)}$.
        takeaway: The most populated level need not be the lowest, because higher levels can contain many more states.
  - id: electrons-in-metals
    title: Electrons in a Metal
    cards:
      - title: Electrons stack up to the Fermi energy
        text: |
          In the **free-electron model**, a metal's outer electrons fill the states of one large box, two to an orbital. At absolute zero, they reach the **Fermi energy**. For $n$ electrons per unit volume,
          $$E_F = \frac{\hbar^2}{2m}(3\pi^2 n)^{2/3}$$
          Read backward, this says that the number of states below an energy $E$ grows as $E^{3/2}$.

          With $\hbar^2/(2m) = 0.0381$ eV nm², sodium's 25 electrons per nm³ give 3.1 eV. That is over a hundred times $kT$ at room temperature.
      - title: Heat blurs only the edge
        text: |
          At a temperature $T$, the chance that a state is filled is the **Fermi-Dirac distribution**.
          $$f(E) = \frac{1}{e^{(E - E_F)/kT} + 1}$$
          It is one half at the **Fermi level** $E_F$, and falls from nearly 1 to nearly 0 within a few $kT$. A state $kT$ above that level has $f \approx 0.27$.

          The curve is symmetric, so a state $kT$ below has that same chance of being **empty**. To work back from an occupancy, use $1/f - 1$, which is the exponential alone.
        figures:
          - alt: At absolute zero the occupancy is a sharp step at the Fermi level. At a higher temperature the step is rounded, and passes through one half there.
            plot: |
              x 0..6 "E" bare
              y 0..1.2 "f" ticks=0,0.5,1
              axes height=110 legend
              line 0,1 4,1 4,0 6,0 "Zero kelvin"
              fn 1/(exp((x - 4)/0.25) + 1) "Hot" dashed
              xtick 4 "E_F"
    problems:
      - id: chance-of-an-empty-state
        title: A vacancy below the Fermi level
        skill: 4
        variants:
          - {d: 50, T: 300}
          - {d: 80, T: 600}
          - {d: 30, T: 400}
        let:
          X: d / (0.08617 * T)
          F: 1 / (exp(-X) + 1)
        prompt: |
          A state in a metal at @{T} K lies @{d} meV **below** the Fermi level. What is the percentage chance that it is **empty**? Use $k = 0.08617$ meV/K.
        number:
          answer: 100 * (1 - F)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * F
              why: That is the chance that it is filled.
            - value: 100 * exp(-X)
              why: That is a bare Boltzmann factor, which works only many $kT$ from the Fermi level.
        verify: near(0.08617 * T * log((100 - answer) / answer), d)
        steps:
          - title: Measure the energy in thermal units
            text: |
              The state is below the Fermi level, so the exponent is negative.
              $$\frac{-@{d}}{0.08617 \times @{T}} \approx -@{sig(X, 4)}$$
          - title: Find the chance that it is filled
            text: |
              That is what the Fermi-Dirac distribution gives.
              $$f = \frac{1}{e^{-@{sig(X, 4)}} + 1} \approx @{fix(F, 3)}$$
          - title: Take the other possibility
            text: |
              A state holds one electron or none, so it is empty with a probability of $1 - @{fix(F, 3)} = @{fix(1 - F, 3)}$, or @{fix(100 * (1 - F), 1)}%.
        takeaway: A state below the Fermi level is empty as often as one equally far above it is filled.
      - id: fermi-energy-from-density
        title: A Fermi energy from bulk data
        skill: 3
        kind: chain
        variants:
          - {name: Aluminum, rho: 2.70, M: 27.0, z: 3}
          - {name: Magnesium, rho: 1.74, M: 24.3, z: 2}
          - {name: Zinc, rho: 7.14, M: 65.4, z: 2}
        let:
          a: 602.2 * rho / M
          n: z * a
          E: 0.0381 * (3 * pi^2 * n)^(2 / 3)
        prompt: |
          @{name} has a density of @{rho} g/cm³ and a molar mass of @{M} g/mol. Each atom gives @{z} free electrons. What is its Fermi energy in the free-electron model? Use $N_A = 6.022 \times 10^{23}$ per mole and $\hbar^2/(2m) = 0.0381$ eV nm².
        number:
          answer: E
          significant: 3
          unit: eV
          slips:
            - value: E / z^(2 / 3)
              why: That uses the density of atoms, but each one gives @{z} electrons.
            - value: E * 2^(2 / 3)
              why: That puts only one electron in each orbital, leaving out spin.
        verify: near(integrate(f(k) = 2 * 4 * pi * k^2 / (2 * pi)^3, 0, sqrt(answer / 0.0381)) / z * M / 602.2, rho)
        steps:
          - title: Count the atoms in a cubic nanometer
            text: |
              A cubic centimeter holds $\rho N_A/M$ atoms, and is $10^{21}$ nm³. Dividing $N_A$ by that leaves
              $$\frac{@{rho} \times 602.2}{@{M}} \approx @{sig(a, 4)}$$
          - title: Count the free electrons
            text: |
              Each atom gives @{z}, so $n \approx @{sig(n, 4)}$ per nm³. Then $3\pi^2 n$ is about @{sig(3 * pi^2 * n, 4)} per nm³.
          - title: Find the top of the filled states
            text: |
              The two-thirds power turns that into a squared wave number.
              $$0.0381 \times @{sig(3 * pi^2 * n, 4)}^{2/3} \approx @{sig(E, 3)}\ \text{eV}$$
        takeaway: A metal's Fermi energy depends only on how many free electrons share each unit of volume.
      - id: temperature-from-fermi-edge
        title: A temperature from a rounded step
        skill: 4
        kind: chain
        variants:
          - {d: 0.1, p: 0.2}
          - {d: 0.1, p: 0.1}
          - {d: 0.2, p: 0.1}
        let:
          X: log(1 / p - 1)
          T: d / X / 8.617e-5
        prompt: |
          The plot shows the chance that a state in a hot metal is filled. Both marked points lie on the grid. What is the temperature? Use $k = 8.617 \times 10^{-5}$ eV/K.
        figures:
          - alt: A falling curve passes through an occupancy of 0.5 at 5.5 electron volts, and @{p} at @{5.5 + d} electron volts.
            plot: |
              x 5.2..5.8 "E (eV)" step=0.1
              y 0..1 "f" step=0.1
              axes height=190
              fn 1/(exp((x - 5.5)*@{round(X / d, 4)}) + 1)
              point 5.5,0.5
              point @{5.5 + d},@{p}
        number:
          answer: T
          significant: 3
          unit: K
          slips:
            - value: d / log(1 / p) / 8.617e-5
              why: That drops the 1 in the denominator of the distribution.
            - value: (5.5 + d) / X / 8.617e-5
              why: That uses the state's whole energy, instead of its height above the Fermi level.
        verify: near((1 - tanh(d / (2 * 8.617e-5 * answer))) / 2, p)
        steps:
          - title: Locate the Fermi level
            text: |
              It is where the occupancy is one half, at 5.5 eV. The other point is @{d} eV higher, with $f = @{p}$.
          - title: Isolate the exponent at that point
            text: |
              The exponential is $1/f - 1 = @{1 / p - 1}$, so
              $$\frac{E - E_F}{kT} = \ln(@{1 / p - 1}) \approx @{sig(X, 4)}$$
          - title: Solve for the temperature
            text: |
              The gap of @{d} eV is that many times $kT$.
              $$\frac{@{d}}{@{sig(X, 4)} \times 8.617 \times 10^{-5}} \approx @{sig(T, 3)}\ \text{K}$$
        takeaway: The middle of a Fermi-Dirac step gives the Fermi level, and its width gives the temperature.
      - id: share-near-the-top
        title: How many electrons are near the top
        skill: 3
        kind: chain
        variants:
          - {F: 7.0, E: 5.0}
          - {F: 5.5, E: 2.0}
          - {F: 3.2, E: 2.8}
        let:
          r: E / F
        prompt: |
          A free-electron metal at absolute zero has a Fermi energy of @{F} eV. What percentage of its free electrons have kinetic energies **above** @{E} eV?
        number:
          answer: 100 * (1 - r^1.5)
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * (1 - r)
              why: That spreads the states evenly in energy, but they crowd together higher up.
            - value: 100 * r^1.5
              why: That is the share below @{E} eV.
            - value: 100 * (1 - r^(2 / 3))
              why: Energy goes as the two-thirds power of the number, so the number goes as the three-halves power of energy.
        verify: near(answer / 100, integrate(f(u) = sqrt(u), E, F) / integrate(g(u) = sqrt(u), 0, F), 0.0001)
        steps:
          - title: Find how the count of states grows with energy
            text: |
              Filling $n$ states per unit volume reaches an energy proportional to $n^{2/3}$. So the number below $E$ is proportional to $E^{3/2}$.
          - title: Find the share below the given energy
            text: |
              Every state up to @{F} eV is filled, and none above it.
              $$\left(\frac{@{E}}{@{F}}\right)^{3/2} \approx @{fix(r^1.5, 3)}$$
          - title: Take what is left
            text: |
              The rest are $1 - @{fix(r^1.5, 3)} = @{fix(1 - r^1.5, 3)}$ of the total, or @{fix(100 * (1 - r^1.5), 1)}%. They are this fast because of the exclusion principle, not because of heat.
        takeaway: States crowd together at higher energy, so most of a metal's electrons lie in the upper half of the filled range.
      - id: pressure-of-cold-electrons
        title: The pressure of cold electrons
        skill: 3
        kind: chain
        variants:
          - {n: 85, F: 7.05}
          - {n: 14, F: 2.12}
          - {n: 59, F: 5.53}
        let:
          u: 0.6 * n * F
          P: 2 / 3 * u * 0.1602
        prompt: |
          A metal at absolute zero has @{n} free electrons per nm³ and $E_F = @{F}$ eV. Their average kinetic energy is $\tfrac35 E_F$. Their pressure is $P = -dU/dV$, where $U$ is the total kinetic energy of a fixed number of them. What is $P$? One eV/nm³ is 0.1602 GPa.
        number:
          answer: P
          significant: 3
          unit: GPa
          slips:
            - value: 1.5 * P
              why: That is $U/V$. Differentiating brings down the power of the volume as well.
            - value: P / 0.6
              why: That gives every electron the full Fermi energy.
            - value: '0'
              why: A classical gas has no pressure at absolute zero, but these electrons are still moving.
        verify: near(answer, -0.1602 * slope(f(V) = 0.6 * n * 0.0381 * (3 * pi^2 * n / V)^(2 / 3), 1), 0.003)
        steps:
          - title: Find how the energy depends on the volume
            text: |
              The Fermi energy goes as $(N/V)^{2/3}$. With $N$ fixed, $U = \tfrac35 NE_F$ is a constant times $V^{-2/3}$.
          - title: Differentiate
            text: |
              The power rule gives $dU/dV = -\tfrac23 U/V$, so
              $$P = \tfrac23 \times \tfrac35\,nE_F = \tfrac25\,nE_F$$
          - title: Evaluate and convert
            text: |
              $$\tfrac25(@{n})(@{F})(0.1602) \approx @{sig(P, 3)}\ \text{GPa}$$
              The attraction of the ions balances this outward push. The same kind of pressure holds up a white dwarf star.
        takeaway: Squeezing electrons raises their Fermi energy, so they push back even at absolute zero.
  - id: bands-and-gaps
    title: Bands, Gaps and Light
    cards:
      - title: Conduction needs empty states nearby
        text: |
          In a solid, atomic levels spread into **bands** separated by gaps. A **metal** has a partly filled band, so its electrons can easily change their motion. A full band carries no current.

          If the **band gap** $E_g$ between the full **valence band** and the empty **conduction band** is many eV, the solid is an **insulator**. If it is around 1 eV, heat lifts a few electrons across, making a **semiconductor**. In a pure one, the Fermi level lies near the middle of the gap, so their number goes roughly as $e^{-E_g/2kT}$.
        figures:
          - alt: An empty conduction band lies above a shaded, full valence band, with a gap between them.
            diagram: |
              height 120
              rect 0,0 6,1.4 "Valence band" blue fill
              rect 0,3 6,4.4 "Conduction band" gray
              dim 6,1.4 6,3 "E_g" right
      - title: Impurities supply carriers
        text: |
          A trace of the right impurity, called **doping**, adds levels inside the gap.

          A **donor**, such as phosphorus in silicon, has a filled level just below the conduction band. It easily gives up its electron, making the material **n-type**.

          An **acceptor**, such as boron, has an empty level just above the valence band. It takes an electron and leaves a mobile vacancy, or **hole**, making the material **p-type**.
      - title: The gap sets the color
        text: |
          In a **light-emitting diode** (LED), electrons near the bottom of the conduction band drop into holes near the top of the valence band. Each photon has about the energy of the gap.
          $$\lambda \approx \frac{hc}{E_g}$$
          With $hc = 1240$ eV nm, a gap of 2 eV gives 620 nm.

          In reverse, a pure crystal absorbs any visible photon with **at least** the gap's energy, because the bands are broad. Photons with less energy pass through.
    problems:
      - id: four-band-diagrams
        title: Four solids from their bands
        skill: 5
        prompt: |
          The diagram shows the bands of four solids at absolute zero, with filled states shaded. A dashed line is an impurity level, which is filled in Q and empty in S. Match each solid to its type.
        figures:
          - alt: P has a full band 6 electron volts below an empty one. Q has a gap of 1.5 electron volts, with an impurity level just under the empty band. R has a full band, a gap of 3 electron volts, and a half-filled band. S has a gap of 1.5 electron volts, with an impurity level just above the full band.
            plot: |
              categories "P" "Q" "R" "S"
              y 0..9 "E (eV)" step=1
              axes height=210 nogrid
              rect 0.7,0 1.3,1.5 blue fill
              rect 0.7,7.5 1.3,9 gray
              rect 1.7,0 2.3,3 blue fill
              rect 1.7,4.5 2.3,7.5 gray
              line 1.7,4.2 2.3,4.2 orange dashed
              rect 2.7,0 3.3,1.5 blue fill
              rect 2.7,4.5 3.3,8.5 gray
              rect 2.7,4.5 3.3,6.5 blue fill
              rect 3.7,0 4.3,3 blue fill
              rect 3.7,4.5 4.3,7.5 gray
              line 3.7,3.3 4.3,3.3 orange dashed
        match:
          - left: Solid P
            right: Insulator
            why: Its full band is 6 eV below any empty state, over 200 times $kT$ at room temperature.
          - left: Solid Q
            right: n-type semiconductor
            why: Its filled impurity level can easily give electrons to the conduction band.
          - left: Solid R
            right: Metal
            why: Its upper band is partly filled, so the gap beneath does not matter.
          - left: Solid S
            right: p-type semiconductor
            why: Its empty impurity level takes electrons from the valence band, leaving holes.
        steps:
          - title: Look just above the highest filled states
            text: |
              Only R has empty states with no gap in between, so it conducts even when cold.
          - title: Compare the gaps of the others
            text: |
              Heat cannot lift electrons across the 6 eV gap of P. The 1.5 eV gaps of Q and S are typical of semiconductors.
          - title: See which band each impurity feeds
            text: |
              In Q, a small step up frees negative electrons. In S, a small step out of the full band leaves positive holes.
        takeaway: Classify a solid by the distance from its highest filled states to the nearest empty ones.
      - id: led-from-bands
        title: An LED from its band edges
        skill: 6
        variants:
          - {v: 6.3, c: 3.6}
          - {v: 5.5, c: 4.1}
          - {v: 5.7, c: 3.8}
        let:
          G: round(v - c, 6)
        prompt: |
          The diagram shows the band edges of an LED's active material, measured from the energy of a free electron at rest outside it. About what wavelength does it emit? Use $hc = 1240$ eV nm.
        figures:
          - alt: The conduction band starts at −@{c} electron volts, and the valence band ends at −@{v} electron volts.
            diagram: |
              height 130
              rect 0,0 6,1.4 "Valence band" blue fill
              rect 0,3.2 6,4.6 "Conduction band" gray
              line 6,3.2 6.8,3.2 dashed gray
              line 6,1.4 6.8,1.4 dashed gray
              text 8,3.2 "−@{c} eV"
              text 8,1.4 "−@{v} eV"
        number:
          answer: 1240 / G
          significant: 3
          unit: nm
          slips:
            - value: 1240 / c
              why: That photon would lift a conduction electron right out of the solid.
            - value: 2480 / G
              why: That drops the electron only to the middle of the gap, where there are no states.
        verify: near(-v + 1240 / answer, -c)
        steps:
          - title: Decide where the jump starts and ends
            text: |
              Electrons settle to the bottom of the conduction band, and holes rise to the top of the valence band, before they meet.
          - title: Find the energy released
            text: |
              Only the difference between the edges matters, not where zero is.
              $$E_g = -@{c} - (-@{v}) = @{G}\ \text{eV}$$
          - title: Find the photon's wavelength
            text: |
              $$\lambda = \frac{1240}{@{G}} \approx @{sig(1240 / G, 3)}\ \text{nm}$$
              This light is @{G > 2.5 ? "blue" : G > 1.7 ? "red" : "infrared"}.
        takeaway: An LED's photons carry about the energy of its band gap.
      - id: lasers-through-a-crystal
        title: Which beams get through a crystal
        skill: 5
        kind: chain
        variants:
          - {G: 2.7, key: rg, say: 'Only the violet photons can cross the gap, so red and green pass through.'}
          - {G: 2.1, key: r, say: 'Green and violet photons can both cross the gap, so only red passes through.'}
          - {G: 3.4, key: all, say: 'None of these photons can cross the gap, so all three beams pass through.'}
        prompt: |
          A thick, pure crystal has a full valence band @{G} eV below a broad, empty conduction band. Red (650 nm), green (532 nm) and violet (405 nm) beams shine on it. Which pass through? Use $hc = 1240$ eV nm.
        choice:
          pick: key
          options:
            - id: r
              text: Red only
              why: Green photons have 2.33 eV, which is also too little to cross this gap.
            - id: rg
              text: Red and green only
              why: '@{key == "r" ? "Green photons have 2.33 eV, enough to cross the gap and be absorbed." : "Even violet photons, at 3.06 eV, have too little energy to be absorbed."}'
            - id: all
              text: All three colors
              why: A photon need not match the gap exactly. Any extra energy just takes the electron higher into the band.
            - id: gv
              text: Green and violet only
              why: Higher-energy photons are the first to be absorbed, so red passes whenever these do.
        verify: 'n = count(filter([650, 532, 405], f(w) = w > 1240 / G)); answer == (n == 3 ? "all" : n == 2 ? "rg" : "r")'
        steps:
          - title: Find the energy of each color's photons
            text: |
              Dividing 1240 eV nm by each wavelength gives 1.91 eV for red, 2.33 eV for green and 3.06 eV for violet.
          - title: Decide what absorption requires
            text: |
              An electron can take a photon only if it lands in an empty state. The nearest is @{G} eV up, and there are plenty beyond that.
          - title: Compare each photon with the gap
            text: |
              @{say}
        takeaway: A pure crystal is transparent to visible photons with less energy than its band gap.
      - id: alloy-for-a-color
        title: Mixing an alloy for a chosen color
        skill: 6
        kind: chain
        variants:
          - {L: 660}
          - {L: 700}
          - {L: 780}
        let:
          E: 1240 / L
        prompt: |
          An LED made of gallium arsenide emits at 873 nm. Replacing 40% of the gallium with aluminum moves this to 646 nm. The **band gap** changes linearly with the share of aluminum. What percentage gives @{L} nm? Use $hc = 1240$ eV nm.
        number:
          answer: 40 * (E - 1240 / 873) / (1240 / 646 - 1240 / 873)
          decimals: 1
          unit: '%'
          tolerance: 0.2
          slips:
            - value: 40 * (873 - L) / (873 - 646)
              why: That interpolates the wavelength, but it is the energy that changes linearly.
            - value: 100 * (E - 1240 / 873) / (1240 / 646 - 1240 / 873)
              why: That is the share of the way to the second alloy, which is itself only 40% aluminum.
        verify: near(1 / ((1 - answer / 40) / 873 + answer / 40 / 646), L)
        steps:
          - title: Turn the known colors into gaps
            text: |
              From $E_g = hc/\lambda$, the gap is 1.4204 eV with no aluminum and 1.9195 eV with 40%.
          - title: Find the gap that is wanted
            text: |
              It must match the energy of the chosen photons.
              $$E_g = \frac{1240}{@{L}} \approx @{fix(E, 4)}\ \text{eV}$$
          - title: Interpolate in energy
            text: |
              Find how far along the range this lies, and take that share of 40%.
              $$40 \times \frac{@{fix(E, 4)} - 1.4204}{1.9195 - 1.4204} \approx @{fix(40 * (E - 1240 / 873) / (1240 / 646 - 1240 / 873), 1)}$$
        takeaway: To design an LED's color, work with the band gap and convert to wavelength only at the ends.
      - id: color-from-warming
        title: An LED's light from an electrical test
        skill: 6
        kind: chain
        variants:
          - {A: 300, B: 350, r: 50}
          - {A: 400, B: 500, r: 250}
          - {A: 300, B: 400, r: 40}
        let:
          D: (1 / A - 1 / B) / 8.617e-5
          G: 2 * log(r) / D
        prompt: |
          Warming a pure semiconductor from @{A} K to @{B} K multiplies its number of conduction electrons by @{r}. Take its gap as fixed, with the Fermi level in the middle, and keep only the exponential dependence on temperature. What wavelength would an LED with this gap emit? Use $k = 8.617 \times 10^{-5}$ eV/K and $hc = 1240$ eV nm.
        number:
          answer: 1240 / G
          significant: 3
          unit: nm
          slips:
            - value: 2480 / G
              why: That uses the energy in the exponent, which is only the half of the gap above the Fermi level.
            - value: 1240 / G * log(10)
              why: That takes a base-10 logarithm of the ratio, instead of a natural one.
        verify: 'occ(T) = 1 / (exp(620 / answer / (8.617e-5 * T)) + 1); near(occ(B) / occ(A), r, 0.001)'
        steps:
          - title: Write how the number depends on temperature
            text: |
              The conduction band starts $E_g/2$ above the Fermi level, so its occupancy goes as $e^{-E_g/2kT}$. The logarithm of the ratio is
              $$\ln(@{r}) = \frac{E_g}{2}\left(\frac{1}{kT_1} - \frac{1}{kT_2}\right)$$
          - title: Solve for the gap
            text: |
              At @{A} K and @{B} K, the bracket is @{sig(D, 4)} per eV.
              $$E_g = \frac{2\ln(@{r})}{@{sig(D, 4)}} \approx @{sig(G, 4)}\ \text{eV}$$
          - title: Find the photon that spans it
            text: |
              An emitting electron falls across the whole gap.
              $$\lambda = \frac{1240}{@{sig(G, 4)}} \approx @{sig(1240 / G, 3)}\ \text{nm}$$
        takeaway: Thermal excitation in a pure semiconductor involves half of the gap, but its light involves all of it.
