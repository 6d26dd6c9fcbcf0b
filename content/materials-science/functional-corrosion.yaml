skills:
  - Relate conductivity to the number and mobility of carriers
  - Use a band gap to tell which light is absorbed
  - Judge how well materials resist thermal shock
  - Tell soft from hard magnets by their hysteresis loops
  - Find the anode of a galvanic couple and protect against it
  - Turn a mass loss into a corrosion penetration rate
lessons:
  - id: electrons-and-light
    title: Electrons and Light
    cards:
      - title: How many carriers, and how mobile
        text: |
          **Conductivity** depends on the density $n$ of carriers, their charge $q$ and their **mobility** $\mu$.
          $$\sigma = nq\mu$$
          A bar of length $L$ and area $A$ has the resistance $L/(\sigma A)$.

          A metal has a huge, fixed $n$. Heating it makes the atoms vibrate more, which lowers $\mu$.

          In a pure, or **intrinsic**, semiconductor, heat frees electrons and leaves an equal number of mobile **holes**. Their conductivities add, and $n$ rises steeply with temperature. **Doping** supplies a fixed number of one kind of carrier, which dominates near room temperature.
      - title: Light must bridge the gap
        text: |
          A semiconductor absorbs a photon strongly only if it can lift an electron across the **band gap** $E_g$. A photon of wavelength $\lambda$ has the energy
          $$E = \frac{1240\ \text{eV}\cdot\text{nm}}{\lambda}$$
          So **shorter** wavelengths are absorbed, and longer ones pass through. A gap of 3.1 eV puts this absorption edge at 400 nm, and lets all visible light through.
        figures:
          - alt: A gap separates a filled band from an empty band above it. A long arrow reaches across the gap, and a short arrow falls short.
            diagram: |
              height 130
              rect 0,0 8,1 "filled band" blue fill
              rect 0,3.4 8,4.4 "empty band" gray
              arrow 1,1 1,3.4 "absorbed" green mid right
              arrow 5.2,1 5.2,2.4 "passes" red mid right
              dim 8,1 8,3.4 "E_g" right
    problems:
      - id: gap-from-an-edge
        title: A band gap from a spectrum
        skill: 2
        variants:
          - {w: 550}
          - {w: 700}
          - {w: 450}
        prompt: |
          The graph shows how much light passes through a semiconductor wafer. Use the middle of the absorption edge to estimate its band gap. Take $hc = 1240$ eV·nm.
        figures:
          - alt: Transmission is zero at short wavelengths, rises sharply at @{w} nm, and is level at 70 percent out to 800 nm.
            plot: |
              x 400..800 "Wavelength (nm)" step=50
              y 0..100 "Transmitted (%)" step=20
              axes height=140
              fn 70/(1 + exp(-(x - @{w})/4))
        number:
          answer: 1240 / w
          decimals: 2
          tolerance: 0.04
          unit: eV
          slips:
            - value: w / 1240
              why: That divides the wavelength by $hc$. Photon energy falls as the wavelength grows.
            - value: 1240 / 800
              why: That uses the longest wavelength plotted, whose photons pass through with energy well below the gap.
        verify: near(6.626e-34 * 2.998e8 / (answer * 1.602e-19) * 1e9, w, 0.002)
        steps:
          - title: Find where absorption sets in
            text: |
              The wafer is opaque below about @{w} nm and transmits above it.
          - title: Interpret the photons at that wavelength
            text: |
              They have just enough energy to lift an electron across the gap, so their energy equals $E_g$.
          - title: Convert the wavelength to an energy
            text: |
              With the wavelength in nanometers, the result is in electronvolts.
              $$E_g = \frac{1240}{@{w}} \approx @{fix(1240 / w, 2)}\ \text{eV}$$
        takeaway: The longest wavelength that a semiconductor absorbs strongly measures its band gap.
      - id: warming-three-conductors
        title: Warming three conductors
        skill: 1
        prompt: |
          Copper, very pure silicon and phosphorus-doped silicon are each warmed from 20 °C to 80 °C. In the doped sample, every donor is already ionized, and donors far outnumber the thermally freed carriers throughout. Lattice vibrations limit the mobility in all three.

          Which samples conduct **better** when warm?
        choice:
          right: Only the pure silicon
          wrong:
            - text: Both silicon samples
              why: The doped sample has no donors left to ionize, so its carrier count is steady while its mobility falls.
            - text: Only the copper
              why: Heat does not speed up the drift of electrons. It scatters them more, and copper gains no carriers.
            - text: All three samples
              why: Heat helps only where it frees many more carriers. Two of these samples have a fixed number.
        steps:
          - title: Follow the mobility in each sample
            text: |
              Warmer atoms vibrate more and scatter carriers more often. So $\mu$ falls modestly in all three.
          - title: Follow the number of carriers
            text: |
              It is fixed in copper, and fixed by the donors in the doped silicon. In pure silicon, it grows exponentially as electrons cross the gap.
          - title: Combine the two factors
            text: |
              Conductivity goes with $n\mu$. Only in the pure silicon does a rise in $n$ outweigh the fall in $\mu$.
        takeaway: When the number of carriers is fixed, even a semiconductor follows its mobility, as a metal does.
      - id: metal-against-semiconductor
        title: A metal against a semiconductor
        skill: 1
        variants:
          - {N: 8.5, u: 0.0044, n: 2.4, a: 0.39, b: 0.19}
          - {N: 5.9, u: 0.0066, n: 1.5, a: 0.36, b: 0.18}
          - {N: 5.9, u: 0.0048, n: 6.0, a: 0.32, b: 0.14}
        let:
          A: N * 1e28 * u
          B: n * 1e19 * (a + b)
        prompt: |
          A metal has $@{N} \times 10^{28}$ free electrons per m³, with a mobility of @{u} m²/(V·s). An **intrinsic** semiconductor has $@{n} \times 10^{19}$ free electrons per m³. Its electron and hole mobilities are @{a} and @{b} m²/(V·s).

          The metal's conductivity is how many times the semiconductor's?
        choice:
          show: $@{sci(it, 2)}$
          right: {value: A / B}
          wrong:
            - value: A / (n * 1e19 * a)
              why: That leaves out the holes. Each freed electron leaves one, and it carries current too.
            - value: N / n * 1e9
              why: That compares only the numbers of electrons, but the semiconductor's carriers are much more mobile.
            - value: 2 * A / B
              why: That averages the two mobilities. Electrons and holes both conduct, so their contributions add.
        verify: 'q = 1.602e-19; near(answer * (n * 1e19 * q * a + n * 1e19 * q * b), N * 1e28 * q * u)'
        steps:
          - title: Multiply density by mobility for the metal
            text: |
              Every carrier has the same size of charge, so it will cancel in the ratio.
              $$@{N} \times 10^{28} \times @{u} \approx @{sci(A, 3)}$$
          - title: Count both carriers in the semiconductor
            text: |
              There are as many holes as free electrons, so add the mobilities to get @{round(a + b, 6)}.
              $$@{n} \times 10^{19} \times @{round(a + b, 6)} \approx @{sci(B, 3)}$$
          - title: Divide the two products
            text: |
              The metal wins through numbers, although its electrons are less mobile.
              $$\frac{@{sci(A, 3)}}{@{sci(B, 3)}} \approx @{sci(A / B, 2)}$$
        takeaway: Metals outconduct semiconductors because they have vastly more carriers, not faster ones.
      - id: window-and-detector
        title: Light through a window onto a detector
        skill: 2
        kind: chain
        variants:
          - {W: 1.42, D: 0.75, w: [650, 800, 1310, 1900]}
          - {W: 2.26, D: 1.42, w: [405, 500, 780, 1060]}
          - {W: 1.12, D: 0.67, w: [630, 850, 1550, 2200]}
        prompt: |
          Light must pass through a thick window with a band gap of @{W} eV, and then be absorbed in a detector with a band gap of @{D} eV. Which wavelength gives a signal? Take $hc = 1240$ eV·nm, and consider only absorption across the gaps.
        choice:
          show: '@{it} nm'
          right: {value: 'w[3]'}
          wrong:
            - value: w[1]
              why: These photons are the most energetic, but that means that the window absorbs them first.
            - value: w[2]
              why: These photons carry @{fix(1240 / w[2], 2)} eV. That is still above the window's gap, so they never reach the detector.
            - value: w[4]
              why: These photons pass the window, but they pass through the detector too.
        verify: 1240 / answer < W and 1240 / answer > D
        steps:
          - title: Find what the window lets through
            text: |
              It passes photons with less energy than its gap, so the wavelength must be longer than
              $$\frac{1240}{@{W}} \approx @{fix(1240 / W, 0)}\ \text{nm}$$
          - title: Find what the detector absorbs
            text: |
              It needs photons with more energy than its gap, so the wavelength must be shorter than
              $$\frac{1240}{@{D}} \approx @{fix(1240 / D, 0)}\ \text{nm}$$
          - title: Look between the two edges
            text: |
              Only @{w[3]} nm lies in that band. Its photons carry @{fix(1240 / w[3], 2)} eV, which is between the two gaps.
        takeaway: A material is a window for photons below its band gap and an absorber for those above it.
      - id: doping-for-a-resistor
        title: Doping a silicon resistor
        skill: 1
        kind: chain
        variants:
          - {L: 4.0, A: 0.20, R: 250, u: 0.13}
          - {L: 6.0, A: 0.50, R: 400, u: 0.14}
          - {L: 3.0, A: 0.10, R: 200, u: 0.12}
        let:
          s: round(1000 * L / (R * A), 6)
          n: s / (1.6e-19 * u)
        prompt: |
          A silicon bar @{L} mm long, with a cross section of @{A} mm², must have a resistance of @{R} Ω from end to end. Each donor atom supplies one electron, with a mobility of @{u} m²/(V·s) and a charge of size $1.60 \times 10^{-19}$ C. Neglecting holes, how many donors are needed per cubic meter?
        choice:
          show: $@{sci(it, 2)}$
          right: {value: n}
          wrong:
            - value: n / 1000
              why: That leaves the dimensions in millimeters, while the mobility uses meters.
            - value: n / s^2
              why: That uses the resistivity where the conductivity belongs.
            - value: n / 2
              why: That counts two carriers for each donor, as if it left a mobile hole. The ionized donor is fixed in the lattice.
        verify: 'drift = u * 5 / (L / 1000); near(5 / (answer * 1.6e-19 * drift * A * 1e-6), R)'
        steps:
          - title: Find the conductivity that the bar needs
            text: |
              Rearrange $R = L/(\sigma A)$, with the dimensions in meters.
              $$\frac{@{L} \times 10^{-3}}{@{R} \times @{A} \times 10^{-6}} = @{s}\ \text{S/m}$$
          - title: Find what each carrier contributes
            text: |
              Only electrons count, so $\sigma = nq\mu$. In SI units, the product $q\mu$ is $@{sci(1.6e-19 * u, 3)}$.
          - title: Divide to get the carrier density
            text: |
              There is one donor for each electron, so each cubic meter needs
              $$\frac{@{s}}{@{sci(1.6e-19 * u, 3)}} \approx @{sci(n, 2)}$$
        takeaway: The shape turns a resistance into a conductivity, and the mobility turns that into a doping level.
  - id: heat-and-magnetism
    title: Heat and Magnetism
    cards:
      - title: Why sudden cooling cracks ceramics
        text: |
          A solid with the expansion coefficient $\alpha$ tries to change its length by the fraction $\alpha\,\Delta T$. If it is held at a fixed length, the stress has the size
          $$\sigma = E\alpha\,\Delta T$$
          A chilled surface is held stretched by the warm interior, and brittle solids crack in tension.

          A high thermal conductivity $k$ evens out the temperature. So, for moderate quenches, a material with the fracture strength $\sigma_f$ has a **thermal shock resistance** proportional to
          $$\frac{\sigma_f k}{E\alpha}$$
      - title: Reading a hysteresis loop
        text: |
          Cycling the applied field $H$ takes the flux density $B$ around a loop. The **remanence** $B_r$ is what remains at zero field. The **coercivity** $H_c$ is the reverse field that brings $B$ to zero.

          The loop's area, in T times A/m, is the heat released in each cycle, in J/m³.

          **Soft** magnets have narrow loops and suit transformer cores. **Hard** magnets have wide loops, so they resist being demagnetized and suit permanent magnets.
        figures:
          - alt: An S-shaped hysteresis loop crosses the vertical axis at the remanence and the negative horizontal axis at the coercivity.
            plot: |
              x -5..5 "H" bare
              y -1.3..1.3 "B" bare
              axes height=140 nogrid
              fn tanh((x + 1.5)/1.2) blue
              fn tanh((x - 1.5)/1.2) blue
              point 0,0.848 "B_r" above-left
              point -1.5,0 "−H_c" above-left
    problems:
      - id: jobs-for-two-loops
        title: Jobs for two magnetic materials
        skill: 4
        prompt: |
          You need a core for a transformer, and a permanent magnet that will meet stray reverse fields. Which of these materials suits each job better?
        figures:
          - alt: Loop P is tall and very narrow. The dashed loop Q is lower, with a slightly lower remanence, but is many times as wide.
            plot: |
              x -6..6 "H" bare
              y -1.9..1.9 "B" bare
              axes height=190 nogrid
              fn 1.6*tanh((x + 0.25)/0.3) "P" blue at=3
              fn 1.6*tanh((x - 0.25)/0.3) blue
              fn 0.9*tanh((x + 3.5)/0.8) "Q" dashed orange at=-2.4
              fn 0.9*tanh((x - 3.5)/0.8) dashed orange
        choice:
          right: P for the core, and Q for the magnet
          wrong:
            - text: Q for the core, and P for the magnet
              why: A core goes around its loop in every cycle, so the wide loop would waste the most energy.
            - text: P for both the core and the magnet
              why: P reaches the higher flux density, but a very small reverse field wipes it out.
            - text: Q for both the core and the magnet
              why: Resisting reversal helps a permanent magnet, but a core must reverse many times a second.
        steps:
          - title: Compare the widths of the loops
            text: |
              P returns to zero flux in a tiny reverse field, so it is soft. Q needs a far larger one, so it is hard.
          - title: Consider what a core has to do
            text: |
              It reverses in every cycle and turns the loop's area into heat. The narrow loop of P keeps that loss small.
          - title: Consider what a permanent magnet has to do
            text: |
              It must keep its flux against reverse fields, which takes the high coercivity of Q.
        takeaway: The width of a hysteresis loop, and not its height, separates hard magnets from soft ones.
      - id: rank-for-thermal-shock
        title: Ranking ceramics for thermal shock
        skill: 3
        prompt: |
          Four ceramic parts of one shape get the same moderate quench, in which heat conduction matters. Order them from the most resistant to cracking to the least.

          | Part | P | Q | R | S |
          |---|---|---|---|---|
          | $\sigma_f$ | 320 | 70 | 600 | 700 |
          | $k$ | 20 | 1.5 | 2 | 30 |
          | $E$ | 400 | 70 | 200 | 350 |
          | $\alpha$ | 8 | 0.5 | 10 | 3 |

          Strength is in MPa, conductivity in W/(m·K), modulus in GPa and expansion in millionths per kelvin.
        order:
          - text: Ceramic S
            why: It is strong, conducts well and expands little, for a score of 20.
          - text: Ceramic Q
            why: It is weak, but it expands so little that it scores 3.
          - text: Ceramic P
            why: Its high stiffness and expansion offset its good conduction, for a score of 2.
          - text: Ceramic R
            why: It is strong, but it expands the most and conducts poorly, for a score of 0.6.
        verify: 700 * 30 / (350 * 3) > 70 * 1.5 / (70 * 0.5) and 70 * 1.5 / (70 * 0.5) > 320 * 20 / (400 * 8) and 320 * 20 / (400 * 8) > 600 * 2 / (200 * 10)
        steps:
          - title: Sort the properties into helpful and harmful
            text: |
              Strength resists the stress, and conduction reduces the temperature difference. Expansion creates the strain, and stiffness turns it into stress. So compare $\sigma_f k/(E\alpha)$.
          - title: Work out the score for each ceramic
            text: |
              The units are the same for all four, so they do not affect the order.

              | Part | $\sigma_f k$ | $E\alpha$ | Score |
              |---|---|---|---|
              | P | 6400 | 3200 | 2 |
              | Q | 105 | 35 | 3 |
              | R | 1200 | 2000 | 0.6 |
              | S | 21,000 | 1050 | 20 |
          - title: Rank from the highest score
            text: |
              The order is S, Q, P, R. The weakest ceramic comes second, because it hardly changes size.
        takeaway: Low expansion can protect against thermal shock better than high strength does.
      - id: hottest-safe-quench
        title: The hottest plate that survives a quench
        skill: 3
        kind: chain
        variants:
          - {s: 63, E: 70, a: 9.0, v: 0.20, W: 20}
          - {s: 72, E: 64, a: 3.0, v: 0.20, W: 15}
          - {s: 380, E: 380, a: 7.5, v: 0.25, W: 25}
        let:
          g: round(E * a / 1000 / (1 - v), 8)
        prompt: |
          A hot, brittle plate is plunged into water at @{W} °C. Its surface reaches that temperature at once, while its interior stays hot. The surface stress is then $E\alpha\,\Delta T/(1 - \nu)$.

          The plate has $E = @{E}$ GPa, $\alpha = @{a} \times 10^{-6}$ per kelvin and $\nu = @{v}$. Its strength is @{s} MPa in tension and @{8 * s} MPa in compression. Above what starting temperature does it crack?
        number:
          answer: W + s / g
          decimals: 0
          unit: °C
          slips:
            - value: s / g
              why: That is the temperature drop. The water's temperature must be added to it.
            - value: W + 8 * s / g
              why: That uses the compressive strength. The surface is prevented from shrinking, so it is in tension.
            - value: W + s / g / (1 - v)
              why: That leaves out $1 - \nu$, which allows for the surface being held in two directions.
        verify: 'near((s - v * s) / (1000 * E), a * 1e-6 * (answer - W))'
        steps:
          - title: Decide which strength applies
            text: |
              The cold skin tries to shrink, but the hot interior holds it at its old size. It is stretched, so the limit is @{s} MPa.
          - title: Find the stress for each degree of cooling
            text: |
              With the modulus in MPa, each kelvin adds this many megapascals.
              $$\frac{@{commas(1000 * E)} \times @{a} \times 10^{-6}}{1 - @{v}} = @{g}$$
          - title: Find the drop that uses up the strength
            text: |
              It is $@{s}/@{g} = @{round(s / g, 6)}$ degrees. Measured up from the water, the limit is $@{W} + @{round(s / g, 6)} = @{round(W + s / g, 6)}$ °C.
        takeaway: Sudden cooling puts a surface in tension, which is where brittle materials are weakest.
      - id: strength-to-match-a-rival
        title: The strength needed to match a rival
        skill: 3
        kind: chain
        variants:
          - {s: 300, a: 20, E: 10, k: 25}
          - {s: 250, a: 50, E: 20, k: 40}
          - {s: 400, a: 40, E: 25, k: 20}
        let:
          g: round((1 + a / 100) * (1 - E / 100) / (1 - k / 100), 8)
        prompt: |
          A ceramic nozzle with a strength of @{s} MPa only just survives a mild quench. In such a quench, the temperature difference within a part is inversely proportional to its thermal conductivity.

          A cheaper ceramic expands @{a}% more per degree, has a @{E}% lower modulus and has a @{k}% lower conductivity. What strength does it need to survive the same quench, if all else is equal?
        number:
          answer: s * g
          decimals: 0
          unit: MPa
          slips:
            - value: s * (1 + a / 100) * (1 - E / 100)
              why: That keeps the same temperature difference, but a poorer conductor develops a larger one.
            - value: s * (1 + a / 100) / (1 - E / 100) / (1 - k / 100)
              why: That counts the lower modulus as a drawback. For a given thermal strain, it reduces the stress.
        verify: near(answer * (100 - k) * 100 / ((100 - E) * (100 + a)), s)
        steps:
          - title: Find how the thermal stress scales
            text: |
              It goes with $E\alpha\,\Delta T$, and $\Delta T$ goes with $1/k$. So it is proportional to $E\alpha/k$.
          - title: Combine the three changes
            text: |
              Write each percentage as a factor.
              $$\frac{@{(100 - E) / 100} \times @{(100 + a) / 100}}{@{(100 - k) / 100}} = @{g}$$
          - title: Raise the strength by the same factor
            text: |
              The original stress just equaled the original strength, so the new ceramic needs $@{s} \times @{g} = @{round(s * g, 6)}$ MPa.
        takeaway: Thermal stress comes from an imposed strain, so a lower modulus helps where a lower conductivity hurts.
      - id: power-lost-in-a-core
        title: The heat from a hysteresis loop
        skill: 4
        kind: chain
        variants:
          - {H: 40, B: 1.5, V: 500, f: 60}
          - {H: 20, B: 1.0, V: 250, f: 400}
          - {H: 60, B: 1.5, V: 800, f: 50}
        let:
          W: 4 * H * B
        prompt: |
          A core with a volume of @{V} cm³ is driven around this idealized loop @{f} times a second, peaking at @{B} T. What power does hysteresis turn into heat?
        figures:
          - alt: The loop is a parallelogram with a level top at @{B} T and a level bottom at −@{B} T. Its slanted sides cross the field axis at −@{H} and @{H} A/m.
            plot: |
              x -100..100 "H (A/m)" step=20
              y -2..2 "B (T)" step=0.5
              axes height=200
              polygon @{-H - 20},-@{B} @{H - 20},-@{B} @{H + 20},@{B} @{20 - H},@{B} blue
              point @{H},0
              point -@{H},0
        number:
          answer: W * V * f / 1e6
          decimals: 1
          unit: W
          slips:
            - value: W * V * f / 4e6
              why: That multiplies the coercivity by the peak flux density, which is only a quarter of the loop.
            - value: 4 * (H + 20) * B * V * f / 1e6
              why: That uses the rectangle around the loop. The loop's own width is measured at one height.
        verify: 'near(answer / f / (V * 1e-6), integrate("H + 20 * x / B", -B, B) - integrate("-H + 20 * x / B", -B, B))'
        steps:
          - title: Measure the area inside the loop
            text: |
              The parallelogram is @{2 * H} A/m wide at every level, and @{2 * B} T tall.
              $$@{2 * H} \times @{2 * B} = @{W}\ \text{J/m}^3$$
          - title: Scale to the volume of the core
            text: |
              A cubic centimeter is $10^{-6}$ m³, so one cycle releases
              $$@{W} \times @{V} \times 10^{-6} = @{W * V / 1e6}\ \text{J}$$
          - title: Count the cycles in a second
            text: |
              The same heat appears on every trip, so the power is $@{W * V / 1e6} \times @{f} = @{W * V * f / 1e6}$ W.
        takeaway: Hysteresis loss is the loop's area times the volume times the frequency.
  - id: corrosion
    title: Corrosion
    cards:
      - title: The more active metal corrodes
        text: |
          Two metals that are in electrical contact and share an electrolyte form a **galvanic couple**. The one with the more negative potential is the **anode** and dissolves. The other, the **cathode**, is protected.

          In aerated water, the current is often limited by the oxygen reaching the cathode. A large cathode then drives a large current, and a small anode is eaten away quickly.

          To stop the attack, insulate the metals from each other, coat the cathode, or attach a still more active **sacrificial anode**.
      - title: From lost mass to lost thickness
        text: |
          If a sample corrodes evenly, its mass loss $W$ divided by its density is the volume lost. Spreading that over the **whole exposed area** $A$ gives a depth. So the **penetration rate** over a time $t$ is
          $$r = \frac{W}{\rho At}$$
          A metal of density 8 g/cm³ that loses 4 g from 100 cm² has lost 0.005 cm, or 0.05 mm. If that took half a year, the rate is 0.1 mm per year.
    problems:
      - id: protect-a-coupled-hull
        title: Protecting a boat's hull
        skill: 5
        prompt: |
          An aluminum hull is electrically connected to a bronze propeller in seawater. Which metal is at risk, and which blocks should be bolted on to protect it?

          | Metal | Potential in seawater (V) |
          |---|---|
          | Bronze | −0.30 |
          | Mild steel | −0.62 |
          | Aluminum | −0.78 |
          | Zinc | −1.03 |
        choice:
          right: The aluminum, protected by zinc blocks
          wrong:
            - text: The aluminum, protected by steel blocks
              why: Steel is more active than bronze but less active than aluminum, so it would be one more cathode for the hull to feed.
            - text: The bronze, protected by zinc blocks
              why: Bronze has the least negative potential, so it is the cathode and is already protected by the hull.
            - text: The bronze, protected by steel blocks
              why: That takes the higher potential as the anode. Electrons leave the metal with the more negative one.
        steps:
          - title: Find the anode of the existing pair
            text: |
              Aluminum at −0.78 V is more negative than bronze at −0.30 V. So the hull gives up electrons and dissolves.
          - title: Decide what a protector has to do
            text: |
              It must feed electrons to the hull, so its potential must be more negative than −0.78 V.
          - title: Check the candidates
            text: |
              Zinc at −1.03 V qualifies and will corrode instead. Steel at −0.62 V does not.
        takeaway: A sacrificial anode must be more active than the most active metal that it is to protect.
      - id: rate-from-a-coupon
        title: A corrosion rate from a test coupon
        skill: 6
        variants:
          - {name: steel, r: 7.87, a: 5.0, b: 2.0, W: 0.62, t: 90}
          - {name: aluminum, r: 2.70, a: 8.0, b: 2.5, W: 0.15, t: 60}
          - {name: copper, r: 8.96, a: 6.0, b: 2.5, W: 0.40, t: 120}
        let:
          A: 2 * a * b
          d: 1e4 * W / (r * A)
        prompt: |
          A thin @{name} coupon, @{a} cm by @{b} cm, hangs fully immersed in brine for @{t} days. It corrodes evenly and loses @{W} g. Its density is @{r} g/cm³. Ignoring its edges, what is the penetration rate in micrometers per year (365 days)?
        number:
          answer: d * 365 / t
          significant: 3
          unit: µm/yr
          slips:
            - value: 2 * d * 365 / t
              why: That counts one face, but the brine attacks both.
            - value: d
              why: That is the depth lost in @{t} days, and not in a year.
        verify: near(a * b * r * (0.2 - (0.2 - 2 * answer * 1e-4 * t / 365)), W)
        steps:
          - title: Find the area that the brine can reach
            text: |
              Both faces are wet, so it is $2 \times @{a} \times @{b} = @{A}$ cm².
          - title: Turn the lost mass into a depth
            text: |
              Divide by the density for a volume, and by the area for a thickness.
              $$\frac{@{W}}{@{r} \times @{A}} \approx @{sig(d / 1e4, 4)}\ \text{cm}$$
              That is @{sig(d, 4)} µm from each face.
          - title: Scale the test up to a year
            text: |
              At a steady rate, the depth lost each year, in micrometers, is
              $$@{sig(d, 4)} \times \frac{365}{@{t}} \approx @{sig(d * 365 / t, 3)}$$
        takeaway: Spread a mass loss over every exposed face before calling it a depth.
      - id: which-metal-to-paint
        title: Which half of a couple to paint
        skill: 5
        kind: chain
        prompt: |
          A tank of aerated seawater has a steel wall (−0.62 V) joined to a copper floor (−0.30 V) of similar area. The galvanic current is limited by the oxygen that reaches bare copper. Any paint will have a few pinholes.

          Only one inner surface can be painted. Which plan best delays a leak through the steel?
        choice:
          right: Paint all of the copper floor
          wrong:
            - text: Paint all of the steel wall
              why: The bare copper would still drive a large current, now concentrated at a few pinholes in the steel.
            - text: Paint only the steel near the joint
              why: Seawater conducts well, so the same current moves to the pinholes and to the steel beyond the paint.
            - text: Leave both of the metals bare
              why: That spreads the attack, but the whole copper floor keeps driving it.
        steps:
          - title: Assign the anode and the cathode
            text: |
              Steel is more negative, so it dissolves. Oxygen takes up its electrons on the copper.
          - title: Find what sets the depth of the attack
            text: |
              The total current goes with the area of bare copper. The penetration rate is that current spread over the area of bare steel.
          - title: Make that ratio of areas small
            text: |
              Painting the copper leaves a tiny cathode and a large anode. Painting the steel does the opposite, and drills holes at the flaws.
        takeaway: If only one metal of a couple can be coated, coat the cathode.
      - id: life-of-a-pipe-wall
        title: The remaining life of a pipe
        skill: 6
        kind: chain
        variants:
          - {W: 0.52, A: 20, t: 60, a: 8.0, b: 5.0}
          - {W: 0.81, A: 25, t: 45, a: 9.5, b: 6.0}
          - {W: 0.70, A: 30, t: 90, a: 6.0, b: 3.5}
        let:
          d: 10 * W / (7.87 * A)
          r: d * 365 / t
        prompt: |
          A steel coupon with a total exposed area of @{A} cm² loses @{W} g in @{t} days inside a pipe of the same steel (7.87 g/cm³). The pipe's wall is @{a} mm thick, and it must be replaced at @{b} mm. Its outside does not corrode.

          If the attack is even and steady, how many years of 365 days remain?
        number:
          answer: (a - b) / r
          decimals: 1
          unit: years
          slips:
            - value: a / r
              why: That lets the whole wall corrode away. The pipe is retired while @{b} mm remains.
            - value: (a - b) / r / 2
              why: That thins the wall from both sides, but only the inside is attacked.
        verify: near(W / A / t * 365 * answer, 7.87 * (a - b) / 10)
        steps:
          - title: Find the depth that the coupon lost
            text: |
              Its lost volume is spread over its exposed area.
              $$\frac{@{W}}{7.87 \times @{A}} \approx @{sig(d / 10, 4)}\ \text{cm}$$
          - title: Express that as a yearly rate
            text: |
              The pipe's inner surface recedes equally fast. In millimeters per year,
              $$@{sig(d, 4)} \times \frac{365}{@{t}} \approx @{sig(r, 4)}$$
          - title: Use up the spare thickness
            text: |
              The wall may lose only @{a - b} mm.
              $$\frac{@{a - b}}{@{sig(r, 4)}} \approx @{fix((a - b) / r, 1)}\ \text{years}$$
        takeaway: Service life is the corrosion allowance divided by the penetration rate.
      - id: rivets-in-a-noble-plate
        title: Small rivets in a large plate
        skill: 6
        kind: chain
        variants:
          - {C: 400, A: 10, j: 5.0}
          - {C: 900, A: 12, j: 4.0}
          - {C: 250, A: 20, j: 8.0}
        let:
          I: C * j / 1e6
          Q: round(I * 3.15e7)
          W: Q / (2 * 96500) * 55.85
          d: 10 * W / (7.87 * A)
        prompt: |
          Iron rivets with a wetted area of @{A} cm² hold a copper plate with a wetted area of @{C} cm². Oxygen reduction draws @{j} µA on each cm² of copper. All these electrons come from iron dissolving as $\ce{Fe^2+}$. How fast does this current eat into the rivets?

          Iron has 55.85 g/mol and 7.87 g/cm³. Use 96,500 C per mole of electrons and $3.15 \times 10^7$ s per year.
        number:
          answer: d
          decimals: 2
          unit: mm/yr
          slips:
            - value: d * A / C
              why: That gives the iron the copper's current density. It is the total current that is equal, and it crowds onto a small area.
            - value: 2 * d
              why: That dissolves one atom for each electron, but each iron atom gives up two.
        verify: near(answer / 10 * A * 7.87 / 55.85 * 2 * 96500 / 3.15e7 / C * 1e6, j)
        steps:
          - title: Find the charge that the cathode draws in a year
            text: |
              The whole plate takes $@{C} \times @{j} = @{C * j}$ µA.
              $$@{I} \times 3.15 \times 10^7 = @{commas(Q)}\ \text{C}$$
          - title: Find the iron that supplies that charge
            text: |
              Each mole of iron releases two moles of electrons.
              $$\frac{@{commas(Q)} \times 55.85}{2 \times 96{,}500} \approx @{fix(W, 2)}\ \text{g}$$
          - title: Take that mass from the rivets alone
            text: |
              Divide by the density and by the anode's area.
              $$\frac{@{fix(W, 2)}}{7.87 \times @{A}} \approx @{fix(d / 10, 3)}\ \text{cm}$$
              The rivets lose @{fix(d, 2)} mm a year.
        takeaway: When oxygen at the cathode limits the current, a galvanic attack is multiplied by the ratio of cathode area to anode area.
