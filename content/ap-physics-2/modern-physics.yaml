skills:
  - Find a photon's energy and a particle's de Broglie wavelength
  - Find emitted and absorbed wavelengths from energy levels
  - Relate a blackbody's temperature to its peak wavelength and power
  - Apply conservation laws to the photoelectric effect and Compton scattering
  - Balance fission and fusion reactions and find the energy released
  - Identify decay products and the amount left after several half-lives
lessons:
  - id: photons-and-atoms
    title: Photons, Matter Waves and Atoms
    cards:
      - title: Waves and particles
        text: |
          Light comes in **photons**, each with an energy set by its frequency.
          $$E = hf = \frac{hc}{\lambda}$$
          With $hc = 1240$ eV·nm, a 310 nm photon has $1240/310 = 4$ eV. One electron volt is the energy that a charge $e$ gains across 1 V.

          Anything with momentum $p$ has a wavelength.
          $$\lambda = \frac{h}{p}$$
          For a photon, $E = pc$. For a particle with mass that moves much more slowly than light, use $K = p^2/(2m)$ instead.
      - title: Atoms trade energy in steps
        text: |
          An atom can have only certain energies. It emits or absorbs a photon whose energy is exactly the **difference** between two levels, so a larger gap means a shorter wavelength. The drop shown gives a 5 eV photon.

          The atoms of a cool gas are in the lowest level, the **ground state**, so they can absorb only from there. An excited atom may come down in one jump or in several.

          Zero energy means a free electron at rest. Any photon that can lift the atom past zero can **ionize** it, and the surplus becomes kinetic energy.
        figures:
          - alt: An arrow drops from a level at −3 eV to the ground state at −8 eV.
            diagram: |
              line 0,4 5,4 dashed gray
              line 0,2.5 5,2.5
              line 0,0 5,0
              text 5.1,4 "0" right
              text 5.1,2.5 "−3 eV" right
              text 5.1,0 "−8 eV" right
              arrow 2.5,2.5 2.5,0 orange
              height 120
    problems:
      - id: rank-transitions
        title: Four jumps between levels
        skill: 2
        prompt: |
          The diagram shows four transitions between the energy levels of an atom. Order them by the wavelength of the emitted photon, shortest first.
        figures:
          - alt: The levels are at −1, −3, −6 and −12 eV. W drops from −1 to −3 eV, X from −6 to −12 eV, Y from −1 to −6 eV, and Z from −3 to −12 eV.
            diagram: |
              line 0,11 13,11
              line 0,9 13,9
              line 0,6 13,6
              line 0,0 13,0
              text 13.2,11 "−1 eV" right
              text 13.2,9 "−3 eV" right
              text 13.2,6 "−6 eV" right
              text 13.2,0 "−12 eV" right
              arrow 1.5,11 1.5,9 "W" orange mid right
              arrow 4,6 4,0 "X" orange mid right
              arrow 7,11 7,6 orange
              text 7.2,7.6 "Y" right orange
              arrow 10.5,9 10.5,0 "Z" orange mid right
        order:
          - text: Transition Z
            why: Its 9 eV drop is the largest, so its photon has the shortest wavelength.
          - text: Transition X
            why: It drops only one level, but that gap is 6 eV.
          - text: Transition Y
            why: It drops two levels, but they add up to only 5 eV.
          - text: Transition W
            why: Its 2 eV drop is the smallest, so its photon has the longest wavelength.
        steps:
          - title: Find the energy of each photon
            text: |
              Subtract the lower level from the upper one. W gives 2 eV, X gives 6 eV, Y gives 5 eV and Z gives 9 eV.
          - title: Link energy to wavelength
            text: |
              Since $\lambda = hc/E$, the largest energy has the shortest wavelength.
          - title: Rank from the largest drop to the smallest
            text: |
              The order is Z, X, Y and W. The number of levels skipped does not decide it.
        takeaway: The longest arrow on an energy level diagram gives the shortest wavelength.
      - id: photons-from-two-lasers
        title: Counting photons from two lasers
        skill: 1
        variants:
          - {A: 600, B: 400, P: 2, Q: 6}
          - {A: 450, B: 630, P: 2, Q: 4}
          - {A: 640, B: 480, P: 1, Q: 5}
        let:
          r: Q / P * B / A
        prompt: |
          A @{P} mW laser of wavelength @{A} nm emits $N$ photons each second. How many photons does a @{Q} mW laser of wavelength @{B} nm emit each second?
        choice:
          show: '$@{fix(it, 2)}N$'
          right: {value: r}
          wrong:
            - value: Q / P
              why: That compares the powers alone, as if every photon had the same energy.
            - value: Q / P * A / B
              why: That gives a longer wavelength more energy per photon. It has less, so more photons are needed.
            - value: B / A
              why: That compares the lasers at equal power, but their powers differ.
        verify: near(answer * (P / (1240 / A)) * (1240 / B), Q)
        steps:
          - title: Write the power in terms of photons
            text: |
              Power is the number of photons each second times the energy $hc/\lambda$ of one.
              $$N = \frac{P\lambda}{hc}$$
          - title: Compare the two factors
            text: |
              The power is multiplied by @{Q / P}, and the wavelength by $@{frac(B, A)}$.
          - title: Multiply them
            text: |
              The constant $hc$ cancels in the comparison.
              $$N' = @{Q / P} \cdot @{frac(B, A)}N = @{fix(r, 2)}N$$
        takeaway: At a given power, light of longer wavelength carries more photons each second.
      - id: matter-wave-of-an-ion
        title: Wavelengths of two accelerated ions
        skill: 1
        kind: chain
        variants:
          - {name: An alpha particle, m: 4, q: 2, k: 8}
          - {name: A helium-3 nucleus, m: 3, q: 2, k: 6}
          - {name: A lithium-6 nucleus, m: 6, q: 3, k: 8}
        let:
          r: sqrt(m * q * k)
        prompt: |
          A proton, of mass $m$ and charge $e$, is accelerated from rest through a potential difference $V$. Its de Broglie wavelength is then $\lambda$. @{name}, of mass $@{m}m$ and charge $@{q}e$, is accelerated from rest through $@{k}V$. Both stay far below the speed of light. What is its wavelength?
        choice:
          show: '$@{sig(it, 2)}\lambda$'
          right: {value: 1 / r}
          wrong:
            - value: 1 / (q * k)
              why: That uses $\lambda = hc/E$, which holds only for a photon.
            - value: 1 / sqrt(m * k)
              why: That leaves out the greater charge, which gains more energy from each volt.
            - value: 1 / r^2
              why: That divides by the factor for the square of the momentum.
        verify: speed(M, Q, V) = sqrt(2 * Q * V / M); near(answer * m * speed(m, q, k), speed(1, 1, 1))
        steps:
          - title: Compare the kinetic energies
            text: |
              Each particle gains its charge times the potential difference. The heavier one gains $@{q} \times @{k} = @{q * k}$ times as much as the proton.
          - title: Compare the momenta
            text: |
              From $K = p^2/(2m)$, the momentum is $\sqrt{2mK}$. It is multiplied by
              $$\sqrt{(@{m})(@{q * k})} = @{r}$$
          - title: Turn momentum into wavelength
            text: |
              The wavelength is $h/p$, so it is divided by that factor.
              $$\lambda' = \frac{\lambda}{@{r}} \approx @{sig(1 / r, 2)}\lambda$$
        takeaway: Reach a particle's wavelength through its momentum, never through the photon energy formula.
      - id: third-spectral-line
        title: The third line of a three-level atom
        skill: 2
        kind: chain
        variants:
          - {A: 200, B: 600}
          - {A: 240, B: 600}
          - {A: 150, B: 400}
        let:
          X: A * B / (B - A)
        prompt: |
          Transitions among three energy levels of an atom give three spectral lines. The shortest wavelength is @{A} nm and the longest is @{B} nm. What is the wavelength of the remaining line?
        number:
          answer: X
          decimals: 0
          unit: nm
          slips:
            - value: B - A
              why: That subtracts the wavelengths. It is the photon energies that add and subtract.
            - value: A * B / (A + B)
              why: That adds the two energies, but the shortest wavelength already spans the largest gap.
        verify: near(1240 / answer + 1240 / B, 1240 / A)
        steps:
          - title: Match the lines to the gaps
            text: |
              The shortest wavelength is the jump from the top level to the bottom. The other two lines make the same descent in two steps.
          - title: Write energy conservation for the two routes
            text: |
              Each photon has the energy $hc/\lambda$, and $hc$ cancels.
              $$\frac{1}{@{A}} = \frac{1}{@{B}} + \frac{1}{\lambda}$$
          - title: Solve for the missing wavelength
            text: |
              Subtract the reciprocals.
              $$\frac{1}{\lambda} = \frac{1}{@{A}} - \frac{1}{@{B}} = \frac{1}{@{X}}$$
              The remaining line is at @{X} nm.
        takeaway: In a cascade, energies and frequencies add, but wavelengths do not.
      - id: glow-after-absorption
        title: Light given off by an illuminated gas
        skill: 2
        kind: chain
        variants:
          - {a: 10, b: 5, c: 3, d: 1.5, lo: 6, hi: 8}
          - {a: 9, b: 5, c: 2.5, d: 1, lo: 5, hi: 7}
          - {a: 12, b: 7, c: 3, d: 1.4, lo: 8, hi: 10}
        prompt: |
          A gas of atoms with only the bound levels shown starts in its ground state. It is lit with photons of every energy from @{lo} eV to @{hi} eV. Excited atoms emit before they can absorb again, and every downward jump is possible. What is the **longest** wavelength emitted? Use $hc = 1240$ eV·nm.
        figures:
          - alt: The four levels are at −@{a} eV, −@{b} eV, −@{c} eV and −@{d} eV.
            diagram: |
              line 0,-@{a} 8,-@{a}
              line 0,-@{b} 8,-@{b}
              line 0,-@{c} 8,-@{c}
              line 0,-@{d} 8,-@{d}
              text 8.2,-@{a} "−@{a} eV" right
              text 8.2,-@{b} "−@{b} eV" right
              text 8.2,-@{c} "−@{c} eV" right
              text 8.2,-@{d} "−@{d} eV" right
              height 170
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: 1240 / (b - c)}
          wrong:
            - value: 1240 / (c - d)
              why: That jump starts from the top level, which takes a photon of @{a - d} eV to reach.
            - value: 1240 / (a - c)
              why: That is the direct return to the ground state, which gives the shortest wavelength emitted.
            - value: 1240 / (a - b)
              why: That is the lower step of the cascade. The upper step is smaller, so its wavelength is longer.
        verify: top = max(filter([a - b, a - c, a - d], f(x) = x >= lo and x <= hi)); near(1240 / answer, min(top, a - b, top - (a - b)))
        steps:
          - title: Find which levels the light can reach
            text: |
              From the ground state, the gaps are @{a - b} eV, @{a - c} eV and @{a - d} eV. Only @{a - c} eV is in the beam, so atoms are lifted to $-@{c}$ eV.
          - title: List the ways back down
            text: |
              An atom can return directly, giving @{a - c} eV. It can also stop at $-@{b}$ eV, giving @{b - c} eV and then @{a - b} eV.
          - title: Convert the smallest of these energies
            text: |
              The least energy gives the longest wavelength.
              $$\lambda = \frac{1240}{@{b - c}} = @{fix(1240 / (b - c), 0)}\ \text{nm}$$
        takeaway: A gas can emit wavelengths that it did not absorb, because an excited atom may come down in steps.
      - id: wavelength-of-freed-electron
        title: The wavelength of a freed electron
        skill: 1
        kind: chain
        variants:
          - {W: 62}
          - {W: 80}
          - {W: 40}
        let:
          E: 1240 / W
          K: round(E - 13.6, 4)
          p: sqrt(2 * 9.11e-31 * K * 1.6e-19)
          X: 6.63e-25 / p
        prompt: |
          A photon of wavelength @{W} nm ionizes a hydrogen atom from its ground state, at $-13.6$ eV. What is the de Broglie wavelength of the freed electron, far from the nucleus? Ignore the recoil of the nucleus.

          Use $hc = 1240$ eV·nm and $h = 6.63 \times 10^{-34}$ J·s. The electron's mass is $9.11 \times 10^{-31}$ kg, and 1 eV is $1.60 \times 10^{-19}$ J.
        choice:
          show: '@{sig(it, 2)} nm'
          right: {value: X}
          wrong:
            - value: X * sqrt(K / E)
              why: That gives the electron all of the photon's energy, but 13.6 eV is spent on freeing it.
            - value: X * sqrt(K / (E + 13.6))
              why: That adds 13.6 eV to the photon's energy. The atom starts below zero, so it must be subtracted.
            - value: 1240 / K
              why: That is the wavelength of a photon with the electron's kinetic energy. An electron's wavelength comes from its momentum.
        verify: near(1240^2 / (2 * 511000 * answer^2) + 13.6, 1240 / W, 0.005)
        steps:
          - title: Find the electron's kinetic energy
            text: |
              The photon brings $1240/@{W} = @{E}$ eV, which leaves $@{E} - 13.6 = @{K}$ eV after ionization. That is $@{sci(K * 1.6e-19, 3)}$ J.
          - title: Find its momentum
            text: |
              The electron is far slower than light, so $p = \sqrt{2mK}$. With its mass in kilograms and that energy in joules,
              $$p \approx @{sci(p, 3)}\ \text{kg}\cdot\text{m/s}$$
          - title: Divide Planck's constant by the momentum
            text: |
              In meters, the de Broglie wavelength is
              $$\frac{6.63 \times 10^{-34}}{@{sci(p, 3)}} \approx @{sci(X * 1e-9, 2)}$$
              That is @{sig(X, 2)} nm.
        takeaway: A slow electron has a far shorter wavelength than a photon with the same energy.
  - id: evidence-for-photons
    title: Evidence for Photons
    cards:
      - title: The glow of a hot object
        text: |
          A **blackbody** emits a continuous spectrum that depends only on its absolute temperature. As it gets hotter, the peak moves to a shorter wavelength, and the total power from a surface of area $A$ grows steeply.
          $$\lambda_\text{max} = \frac{b}{T} \qquad P = \sigma AT^4$$
          Here $b$ and $\sigma$ are constants. Going from 3000 K to 6000 K halves the peak wavelength and multiplies the power by $2^4 = 16$. The hotter surface emits more at **every** wavelength.
        figures:
          - alt: The spectrum of a hotter surface lies above that of a cooler one everywhere, and peaks at a shorter wavelength.
            plot: |
              x 0..4 "Wavelength" bare
              y 0..1.1 "Intensity" bare
              axes height=110 legend
              fn 142/(x^5*(exp(4.965/x) - 1)) on=0.15..4 "Hotter"
              fn 142/(x^5*(exp(6.3/x) - 1)) on=0.15..4 "Cooler" dashed
      - title: One photon frees one electron
        text: |
          In the **photoelectric effect**, an electron absorbs a whole photon and spends at least the **work function** $\phi$ to leave the metal.
          $$K_\text{max} = hf - \phi$$
          The **stopping potential** that just turns back the fastest electrons is $K_\text{max}/e$. With 5 eV photons and a 2 eV work function, it is $5 - 2 = 3$ V.

          More photons each second free more electrons, but give none of them more energy. Below the threshold frequency $\phi/h$, no electrons leave at all.
      - title: Photons collide like particles
        text: |
          In **Compton scattering**, a photon bounces off a free electron at rest. Energy and momentum are both conserved, with the photon carrying a momentum $h/\lambda$.

          The electron recoils, so the photon leaves with less energy and a longer wavelength. For a photon turned through an angle $\theta$,
          $$\Delta\lambda = \frac{h}{m_ec}(1 - \cos\theta)$$
          The constant in front is 2.43 picometers (pm). At 60°, any photon's wavelength grows by half of that, or about 1.2 pm.
    problems:
      - id: three-changes-to-a-photocell
        title: Four changes to a photocell
        skill: 4
        prompt: |
          Light with 4 eV photons falls on a metal whose work function is 3 eV, and electrons are emitted. Each change below is made separately. Match it to its effect on the greatest kinetic energy of the electrons.
        match:
          - left: Double the intensity
            right: It stays the same
            why: There are twice as many photons, but each still leaves an electron with at most 1 eV.
          - left: Double the frequency
            right: It becomes 5 times as large
            why: Each photon now has 8 eV, which leaves 5 eV after the same 3 eV is paid.
          - left: Double the wavelength
            right: No electrons are emitted
            why: Each photon now has only 2 eV, which is less than the work function.
          - left: Use a metal with a 2 eV work function
            right: It becomes twice as large
            why: The same 4 eV photon now leaves up to 2 eV.
        steps:
          - title: Find the greatest kinetic energy before any change
            text: |
              One photon's energy, less the work function, is $4 - 3 = 1$ eV.
          - title: Find the photon energy after each change
            text: |
              Doubling the frequency gives 8 eV, and doubling the wavelength gives 2 eV. Changing the intensity or the metal leaves it at 4 eV.
          - title: Subtract the work function again
            text: |
              The higher frequency leaves $8 - 3 = 5$ eV, and the new metal leaves $4 - 2 = 2$ eV. A 2 eV photon cannot pay 3 eV, so it frees nothing.
        takeaway: A photoelectron's greatest kinetic energy is a difference, so it is not proportional to the frequency.
      - id: peak-after-more-power
        title: A heater's peak at higher power
        skill: 3
        kind: chain
        variants:
          - {P1: 20, P2: 320, W: 4.8}
          - {P1: 10, P2: 810, W: 5.4}
          - {P1: 160, P2: 810, W: 3}
        let:
          r: round((P2 / P1)^0.25, 6)
        prompt: |
          A heating element radiates as a blackbody. When it radiates @{P1} W, its spectrum peaks at a wavelength of @{fix(W, 1)} μm. At what wavelength does the spectrum peak when the same element radiates @{P2} W?
        choice:
          show: '@{sig(it, 2)} μm'
          right: {value: W / r}
          wrong:
            - value: W * r
              why: That moves the peak to a longer wavelength, but a hotter object peaks at a shorter one.
            - value: W / r^4
              why: That makes the temperature proportional to the power. The power goes as its fourth power.
            - value: W / r^2
              why: That takes only a square root of the power ratio. The temperature needs the fourth root.
        verify: pw(w) = 5.67e-8 * (2898 / w)^4; near(pw(answer) / pw(W), P2 / P1)
        steps:
          - title: Find the factor for the temperature
            text: |
              The area is unchanged, so the power goes as $T^4$.
              $$\frac{T_2}{T_1} = \left(\frac{@{P2}}{@{P1}}\right)^{1/4} = @{r}$$
          - title: Move the peak
            text: |
              The peak wavelength is inversely proportional to the temperature. In micrometers,
              $$\lambda_\text{max} = \frac{@{W}}{@{r}} = @{sig(W / r, 2)}$$
        takeaway: A large change in radiated power needs only a small change in temperature and peak wavelength.
      - id: star-size-from-spectra
        title: A star's size from its spectrum
        skill: 3
        kind: chain
        variants:
          - {A: 400, B: 800, n: 9}
          - {A: 400, B: 600, n: 16}
          - {A: 200, B: 600, n: 4}
        let:
          k: B / A
        prompt: |
          The graph shows the spectra of two spherical stars, each scaled to the same peak height. Both radiate as blackbodies. Star Y radiates @{n} times as much total power as star X, whose radius is $R$. What is the radius of Y?
        figures:
          - alt: The spectrum of X peaks at @{A} nm, and that of Y peaks at @{B} nm.
            plot: |
              x 0..1200 "Wavelength (nm)" step=200
              y 0..1.15 "Scaled intensity" bare
              axes legend
              fn 142.3/((x/@{A})^5*(exp(4.965*@{A}/x) - 1)) on=30..1200 "X"
              fn 142.3/((x/@{B})^5*(exp(4.965*@{B}/x) - 1)) on=30..1200 "Y" dashed
              line @{A},0 @{A},1 gray dotted
              line @{B},0 @{B},1 gray dotted
        choice:
          show: '$@{coef(frac(it), "R")}$'
          right: {value: sqrt(n) * k^2}
          wrong:
            - value: sqrt(n)
              why: That gives the stars equal temperatures. Y peaks at a longer wavelength, so it is cooler.
            - value: sqrt(n) / k^2
              why: That makes Y the hotter star, but a longer peak wavelength means a lower temperature.
            - value: n * k^4
              why: That is the ratio of the surface areas. The radius goes as the square root of the area.
        verify: lum(r, w) = 4 * pi * r^2 * (2.9e6 / w)^4; near(lum(answer, B), n * lum(1, A))
        steps:
          - title: Compare the temperatures from the peaks
            text: |
              Y's peak wavelength is $@{B}/@{A} = @{k}$ times X's, so its temperature is lower by that factor.
          - title: Find the area that makes up for the cooler surface
            text: |
              Each square meter of Y radiates less by a factor of $@{k}^4$. To give @{n} times the power, its area must be larger by
              $$@{n} \times @{k}^4 = @{n * k^4}$$
          - title: Turn the area into a radius
            text: |
              A sphere's area is $4\pi r^2$.
              $$R_Y = \sqrt{@{n * k^4}}\,R = @{sqrt(n) * k^2}R$$
        takeaway: A star's color gives its temperature, and its total power then gives its size.
      - id: stopping-potential-graph
        title: A cutoff from stopping potentials
        skill: 4
        kind: chain
        variants:
          - {f1: 8, V1: 1, f2: 13, V2: 3}
          - {f1: 10, V1: 1, f2: 15, V2: 3}
          - {f1: 11, V1: 2, f2: 16, V2: 4}
        let:
          f0: f1 - V1 / 0.4
        prompt: |
          The graph shows students' best-fit line for the stopping potential of a photocell against the frequency of the light. According to this line, what is the longest wavelength that can free electrons from the metal? Use $c = 3.0 \times 10^8$ m/s.
        figures:
          - alt: A straight line joins @{V1} V at @{f1} × 10¹⁴ Hz to @{V2} V at @{f2} × 10¹⁴ Hz.
            plot: |
              x 0..16 "f (10^{14} Hz)" step=1
              y 0..5 "Stopping potential (V)" step=1
              line @{f1},@{V1} @{f2},@{V2}
              point @{f1},@{V1}
              point @{f2},@{V2}
        choice:
          show: '@{sig(it, 2)} nm'
          right: {value: 3000 / f0}
          wrong:
            - value: 3000 / f1
              why: That is the longest wavelength tested, but its electrons still have up to @{V1} eV to spare.
            - value: 3000 / (f1 + V1 / 0.4)
              why: That adds the electrons' energy to the photon's to get the work function. It must be subtracted.
            - value: 3000 / (V1 / 0.4)
              why: That takes the @{V1} eV of kinetic energy at the lower point as the work function.
        verify: near(root(f(x) = V2 + (V2 - V1) / (f2 - f1) * (x - f2), 0, 20) * 1e14 * answer * 1e-9, 3e8)
        steps:
          - title: Decide where the limit lies on the graph
            text: |
              At the threshold, electrons leave with no kinetic energy, so the stopping potential is zero.
          - title: Extend the line to that point
            text: |
              It falls 2 V over 5 units of frequency, or 0.4 V for each unit. In units of $10^{14}$ Hz,
              $$f_0 = @{f1} - \frac{@{V1}}{0.4} = @{f0}$$
          - title: Convert the frequency to a wavelength
            text: |
              The lowest frequency has the longest wavelength. In meters,
              $$\frac{3.0 \times 10^8}{@{f0} \times 10^{14}} \approx @{sci(3e-6 / f0, 2)}$$
              That is about @{sig(3000 / f0, 2)} nm.
        takeaway: The threshold frequency is where a graph of stopping potential reaches zero, which may lie outside the data.
      - id: work-function-from-speeds
        title: A work function from two top speeds
        skill: 4
        kind: chain
        variants:
          - {k: 2, n: 4}
          - {k: 2, n: 3}
          - {k: 3, n: 4}
        let:
          w: (n^2 - k) / (n^2 - 1)
        prompt: |
          Photons of energy $E$ free electrons from a metal with a greatest speed $v$. When the wavelength of the light is divided by @{k}, the greatest speed becomes $@{n}v$, still far below the speed of light. What is the metal's work function?
        choice:
          show: '$@{it == 0 ? 0 : coef(frac(it), "E")}$'
          right: {value: w}
          wrong:
            - value: (n - k) / (n - 1)
              why: That multiplies the kinetic energy by @{n}. It goes as the square of the speed.
            - value: 1 - w
              why: That is the greatest kinetic energy with the original light, which is the rest of $E$.
            - value: k - w
              why: That is the greatest kinetic energy with the new light. A work function above $E$ would have allowed no electrons at first.
        verify: answer < 1 and near(sqrt(2 * (k - answer)), n * sqrt(2 * (1 - answer)))
        steps:
          - title: Write the energy balance for each wavelength
            text: |
              The new photons have @{k} times the energy, and @{n} times the speed means @{n^2} times the kinetic energy.
              $$\begin{aligned} K &= E - \phi \\ @{n^2}K &= @{k}E - \phi \end{aligned}$$
          - title: Eliminate the kinetic energy
            text: |
              Substitute the upper equation into the lower one.
              $$@{n^2}E - @{n^2}\phi = @{k}E - \phi$$
          - title: Solve for the work function
            text: |
              Collect the terms in $E$ on one side.
              $$@{n^2 - k}E = @{n^2 - 1}\phi \quad\Rightarrow\quad \phi = @{frac(w)}E$$
        takeaway: Two photoelectric trials on one metal give two equations that share the same work function.
      - id: photon-bounced-back
        title: An electron struck by an X-ray
        skill: 4
        kind: chain
        variants:
          - {W: 20}
          - {W: 10}
          - {W: 31}
        let:
          X: W + 4.86
          K: 1240 / W - 1240 / X
        prompt: |
          An X-ray photon of wavelength @{W} pm hits a free electron at rest and scatters **straight back**. What kinetic energy does the electron gain? Use $h/(m_ec) = 2.43$ pm and $hc = 1240$ keV·pm.
        choice:
          show: '@{sig(it, 2)} keV'
          right: {value: K}
          wrong:
            - value: 1240 / W - 1240 / (W + 2.43)
              why: That uses a shift of 2.43 pm, which is for a turn of 90°. Straight back is a turn of 180°.
            - value: 1240 / 4.86
              why: That treats the shift as the wavelength of a photon. The two photon energies must be found separately and subtracted.
            - value: 1240 / X
              why: That is the energy that the scattered photon keeps.
        verify: pc = 2 * 1240 / W - answer; near(sqrt(pc^2 + 510.3^2) - 510.3, answer, 0.002)
        steps:
          - title: Find the wavelength of the scattered photon
            text: |
              It is turned through 180°, so $1 - \cos\theta$ is 2. In picometers,
              $$\lambda' = @{W} + 2(2.43) = @{X}$$
          - title: Find the photon's energy before and after
            text: |
              Each is $hc/\lambda$. In keV,
              $$\begin{aligned} 1240/@{W} &= @{1240 / W} \\ 1240/@{X} &\approx @{fix(1240 / X, 1)} \end{aligned}$$
          - title: Give the difference to the electron
            text: |
              Energy is conserved, so the electron gains $@{1240 / W} - @{fix(1240 / X, 1)} \approx @{sig(K, 2)}$ keV.
        takeaway: In Compton scattering, the angle fixes the change in wavelength, and the electron takes the energy that the photon loses.
  - id: nuclear-physics
    title: Nuclear Reactions and Decay
    cards:
      - title: Two numbers must balance
        text: |
          In the symbol ${}^{A}_{Z}\text{X}$, the upper number counts nucleons and the lower number gives the charge. Every nuclear reaction conserves both totals. A neutron is ${}^{1}_{0}\text{n}$.

          **Alpha** decay emits a helium-4 nucleus, lowering $A$ by 4 and $Z$ by 2. **Beta-minus** decay emits an electron and an antineutrino, raising $Z$ by 1. **Beta-plus** decay emits a positron and a neutrino, lowering $Z$ by 1. Neither changes $A$. **Gamma** decay emits a photon and changes neither number.
      - title: Lost mass is released energy
        text: |
          When the products of a reaction have less mass than the starting particles, the difference is released as energy.
          $$E = (\Delta m)c^2$$
          One atomic mass unit (u) is equivalent to 931 MeV, so a loss of 0.002 u releases about 1.9 MeV. Keep every digit of the masses until you have subtracted them.

          Momentum is conserved too. If a nucleus at rest splits in two, the pieces have equal and opposite momenta, and each has $K = p^2/(2m)$.
      - title: Half-lives
        text: |
          No one can tell when one nucleus will decay, but half of a large sample decays in each **half-life** $t_{1/2}$. After $n$ half-lives,
          $$N = N_0\left(\tfrac12\right)^n$$
          The rate of decay is proportional to $N$, so it halves in the same time. Each nucleus that decays leaves a **daughter** nucleus behind.

          This sample has a half-life of 5 days. After 10 days, 25% of it is left and 75% has become the daughter.
        figures:
          - alt: The share left falls from 100% to 50% at 5 days and 25% at 10 days.
            plot: |
              x 0..20 "t (days)" step=5
              y 0..100 "Left (%)" step=25
              axes height=110
              fn 100*0.5^(x/5)
              point 5,50
              point 10,25
    problems:
      - id: fission-fragment-neutrons
        title: The other fragment of a fission
        skill: 5
        variants:
          - {name: barium, A: 141, Z: 56, k: 3}
          - {name: tellurium, A: 137, Z: 52, k: 2}
          - {name: tin, A: 132, Z: 50, k: 3}
        let:
          B: 236 - A - k
        prompt: |
          A uranium-235 nucleus, with 92 protons, absorbs a neutron and splits. The products are @{name}-@{A}, with @{Z} protons, one other nucleus, and @{k} free neutrons. How many **neutrons** are in the other nucleus?
        number:
          answer: B - (92 - Z)
          slips:
            - value: B
              why: That is its number of nucleons, which includes its protons.
            - value: B - (92 - Z) - 1
              why: That leaves out the neutron that the uranium absorbed.
            - value: B - (92 - Z) + k
              why: That keeps the @{k} free neutrons inside the nucleus.
        verify: (235 - 92) + 1 == (A - Z) + answer + k
        steps:
          - title: Balance the nucleons
            text: |
              With the absorbed neutron there are 236, so the other nucleus has $236 - @{A} - @{k} = @{B}$.
          - title: Balance the charge
            text: |
              Free neutrons carry none, so it has $92 - @{Z} = @{92 - Z}$ protons.
          - title: Take the protons from the nucleons
            text: |
              The rest are neutrons, and there are $@{B} - @{92 - Z} = @{B - 92 + Z}$ of them.
        takeaway: Count the free neutrons on both sides when you balance a fission reaction.
      - id: decay-series-count
        title: Counting the decays in a series
        skill: 6
        kind: chain
        variants:
          - {P: Th, A: 232, Z: 90, B: 208}
          - {P: U, A: 238, Z: 92, B: 206}
          - {P: U, A: 235, Z: 92, B: 207}
        let:
          a: (A - B) / 4
          b: 2 * a - (Z - 82)
        prompt: |
          A nucleus of ${}^{@{A}}_{@{Z}}\text{@{P}}$ becomes ${}^{@{B}}_{82}\text{Pb}$ through a series of alpha and beta-minus decays. How many of each are there?
        choice:
          show: '@{it[1]} alpha and @{it[2]} beta-minus'
          right: {value: '[a, b]'}
          wrong:
            - value: '[a, Z - 82]'
              why: That credits the whole change in charge to the beta decays. Each alpha decay removes two protons as well.
            - value: '[(Z - 82) / 2, 0]'
              why: That balances the charge with alpha decays alone, but it removes too few nucleons.
            - value: '[2 * a, 4 * a - (Z - 82)]'
              why: That takes only two nucleons away in each alpha decay. An alpha particle has four.
        verify: '[A, Z] + answer[1] * [-4, -2] + answer[2] * [0, 1] == [B, 82]'
        steps:
          - title: Start with the number that only one kind of decay changes
            text: |
              Beta decay leaves the nucleon number alone, and each alpha decay lowers it by 4.
              $$\frac{@{A} - @{B}}{4} = @{a}$$
          - title: See what those decays do to the charge
            text: |
              By themselves, @{a} alpha decays would leave $@{Z} - @{2 * a} = @{Z - 2 * a}$ protons.
          - title: Make up the difference
            text: |
              Each beta-minus decay turns a neutron into a proton, so there must be $82 - @{Z - 2 * a} = @{b}$ of them.
        takeaway: In a decay series, the nucleon number gives the alpha decays, and the charge then gives the beta decays.
      - id: half-life-with-background
        title: A count rate that levels off
        skill: 6
        kind: chain
        variants:
          - {S: 80, B: 20, T: 2}
          - {S: 80, B: 30, T: 4}
          - {S: 60, B: 20, T: 6}
        prompt: |
          A detector records the count rate from a sample of one isotope, which has a stable daughter. It also picks up a steady background from the room. The graph shows the total rate. What is the half-life of the isotope?
        figures:
          - alt: The rate starts at @{S + B} counts per minute, passes @{S / 2 + B} at @{T} hours and @{S / 4 + B} at @{2 * T} hours, and levels off near @{B}.
            plot: |
              x 0..@{8 * T} "t (h)" step=@{T}
              y 0..110 "Counts per minute" step=10
              axes height=210
              fn @{B} + @{S}*0.5^(x/@{T})
        choice:
          show: '@{fix(it, 1)} h'
          right: {value: T}
          wrong:
            - value: T * log2(2 * S / (S - B))
              why: That is when the total rate has halved, but the background part of it does not decay.
            - value: 4 * T
              why: That is half of the time that the curve takes to flatten. Decay does not run at a steady rate.
            - value: 2 * T
              why: By then the sample's own rate has halved twice, to a quarter.
        verify: near(B + ode(f(t, y) = -log(2) / answer * y, 0, S, 2 * T), B + S / 4, 1e-4)
        steps:
          - title: Find the part of the rate that does not decay
            text: |
              The curve levels off at @{B} counts per minute, which must be the background.
          - title: Halve the sample's own rate
            text: |
              The sample starts at $@{S + B} - @{B} = @{S}$ counts per minute. After one half-life it gives @{S / 2}.
          - title: Add the background back and read the time
            text: |
              The detector then shows $@{S / 2} + @{B} = @{S / 2 + B}$ counts per minute, which happens at @{T} h.
        takeaway: Subtract the background before looking for the time in which a count rate halves.
      - id: fusion-rate
        title: Fusion reactions for a given power
        skill: 5
        kind: chain
        variants:
          - {P: 500}
          - {P: 100}
          - {P: 20}
        let:
          Q: 0.0188 * 931
          J: Q * 1.6e-13
          N: P * 1e6 / J
        prompt: |
          A reactor fuses hydrogen-2 with hydrogen-3. Each reaction makes helium-4 and one other particle. How many reactions each second release @{P} MW? One u is equivalent to 931 MeV, and 1 MeV is $1.6 \times 10^{-13}$ J.

          | Particle | Mass (u) |
          |---|---|
          | Neutron | 1.0087 |
          | Hydrogen-2 | 2.0141 |
          | Hydrogen-3 | 3.0160 |
          | Helium-4 | 4.0026 |
        choice:
          show: '$@{sci(it, 2)}$'
          right: {value: N}
          wrong:
            - value: N * 0.0188 / 1.0275
              why: That leaves the neutron out of the products, so its whole mass is counted as released energy.
            - value: N * 0.0188 / 5.0301
              why: That turns all of the fuel's mass into energy. Only the small difference in mass is released.
            - value: N * 931
              why: That treats the mass difference in u as an energy in MeV, without multiplying by 931.
        verify: near(answer * (2.0141 + 3.0160 - 4.0026 - 1.0087) * 1.66e-27 * (3e8)^2, P * 1e6, 0.01)
        steps:
          - title: Identify the other product
            text: |
              The fuel has 2 protons and 3 neutrons. Helium-4 takes both protons and 2 of the neutrons, which leaves one neutron.
          - title: Find the mass that disappears
            text: |
              The fuel totals 5.0301 u, and the products total 5.0113 u. In u,
              $$5.0301 - 5.0113 = 0.0188$$
          - title: Convert it to energy
            text: |
              Each reaction releases $(0.0188)(931) \approx 17.5$ MeV, which is $@{sci(J, 3)}$ J.
          - title: Divide the power by the energy of one reaction
            text: |
              A watt is a joule each second.
              $$\frac{@{P} \times 10^6}{@{sci(J, 3)}} \approx @{sci(N, 2)}$$
        takeaway: Balance a reaction before finding its mass difference, since a missing particle swamps the result.
      - id: age-from-daughters
        title: The age of a sealed sample
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 15, t: 40}
          - {a: 7, b: 31, t: 60}
          - {a: 3, b: 31, t: 90}
        let:
          n1: round(log2(a + 1))
          n2: round(log2(b + 1))
          T: t / (n2 - n1)
        prompt: |
          A sealed sample began as one pure radioactive isotope, which decays to a stable daughter. It now holds @{a} daughter nuclei for each undecayed nucleus. In another @{t} days, it will hold @{b} for each. How old is the sample **now**?
        choice:
          show: '@{fix(it, 0)} days'
          right: {value: n1 * T}
          wrong:
            - value: T
              why: That is the half-life. The sample has already been decaying for @{n1} of them.
            - value: t * a / (b - a)
              why: That has the ratio growing at a steady rate, but it grows faster and faster as the parent runs out.
            - value: n2 * T
              why: That is its age at the later time, @{t} days from now.
        verify: k = log(1 + a) / answer; left = exp(-k * (answer + t)); near((1 - left) / left, b)
        steps:
          - title: Turn each ratio into a fraction left
            text: |
              Every daughter was once a parent. So $@{frac(1, a + 1)}$ of the original nuclei are left now, and $@{frac(1, b + 1)}$ will be left later.
          - title: Count the half-lives at each time
            text: |
              Those fractions take @{n1} and @{n2} halvings, so the @{t} days hold @{n2 - n1} half-lives of @{T} days each.
          - title: Go back to the start
            text: |
              The sample has been through @{n1} half-lives so far, which is $@{n1} \times @{T} = @{n1 * T}$ days.
        takeaway: Add the daughters to the surviving parents to recover the original number of nuclei.
      - id: mass-from-alpha-energy
        title: Mass lost in an alpha decay
        skill: 5
        kind: chain
        prompt: |
          A nucleus at rest emits an alpha particle of mass $m$ with kinetic energy $K$. The only other product is a daughter nucleus of mass $M$, in its ground state. Both move far more slowly than light. By how much did the original nucleus's mass exceed $M + m$?
        choice:
          right: $\frac{K}{c^2}\left(1 + \frac{m}{M}\right)$
          wrong:
            - text: $\frac{K}{c^2}\left(1 + \frac{M}{m}\right)$
              why: That gives the two products equal speeds. They have equal momenta, so the heavy one has less energy.
            - text: $\frac{K}{c^2}\left(1 - \frac{m}{M}\right)$
              why: That subtracts the daughter's energy because it moves the opposite way. Kinetic energies have no direction and always add.
            - text: $\frac{K}{c^2}\left(1 + \frac{m^2}{M^2}\right)$
              why: That scales the daughter's energy with its speed squared, but leaves out its greater mass.
        steps:
          - title: Use momentum to find how the daughter recoils
            text: |
              The total momentum stays zero, so both products have the same size of momentum $p$. For the alpha particle, $p^2 = 2mK$.
          - title: Find the total kinetic energy
            text: |
              The daughter has $p^2/(2M)$, which is $mK/M$.
              $$E = K\left(1 + \frac{m}{M}\right)$$
          - title: Convert the released energy to mass
            text: |
              All of that energy came from the lost mass.
              $$\Delta m = \frac{E}{c^2} = \frac{K}{c^2}\left(1 + \frac{m}{M}\right)$$
        takeaway: The energy released in a decay includes the recoil of the nucleus that is left behind.
