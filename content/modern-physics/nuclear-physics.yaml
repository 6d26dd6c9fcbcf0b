skills:
  - Estimate the size of a nucleus from its mass number
  - Find binding energies from atomic masses
  - Track protons and neutrons through alpha and beta decay
  - Relate a sample's activity to its size and half-life
  - Work out the energy released in a nuclear reaction
  - Estimate the fuel that a nuclear power plant uses
lessons:
  - id: size-and-binding
    title: Size and Binding
    cards:
      - title: Nucleons pack like marbles
        text: |
          A nucleus has $Z$ protons and $N$ neutrons, making $A = Z + N$ **nucleons**. The name carbon-14 gives this **mass number**. Each nucleon takes up about the same volume, so all nuclei have nearly one density, and
          $$R = r_0A^{1/3}$$
          Here $r_0$ is about 1.2 fm, and a femtometer is $10^{-15}$ m. A nucleus with $A = 125$ has a radius of 6 fm.

          The nuclear force acts only when nuclei almost touch. Until then they repel, with the potential energy $Z_1Z_2\,ke^2/r$ for centers $r$ apart.
      - title: A nucleus weighs less than its parts
        text: |
          The **binding energy** $B$ is the work needed to pull a nucleus completely apart. It shows up as missing mass, at 931.5 MeV for each atomic mass unit (u).
          $$B = (Zm_H + Nm_n - M)c^2$$
          Tables list the masses $M$ of whole atoms, so we use hydrogen atoms in place of protons, and the electrons cancel.

          Helium-4 is 0.030377 u lighter than its parts, so $B = 28.3$ MeV, or 7.07 MeV per nucleon. That average peaks near iron, at about 8.8 MeV.
    problems:
      - id: nucleus-with-larger-radius
        title: A nucleus of a chosen size
        skill: 1
        variants:
          - {name: aluminum, A: 27, r: 2}
          - {name: calcium, A: 40, r: 1.5}
          - {name: zinc, A: 64, r: 1.25}
        prompt: |
          A nucleus has @{r} times the radius of @{name}-@{A}. About what is its mass number?
        choice:
          show: '@{round(it)}'
          right: {value: A * r^3}
          wrong:
            - value: A * r
              why: That makes the number of nucleons follow the radius, but it follows the volume.
            - value: A * r^2
              why: That scales by the surface area, but nucleons fill the inside too.
            - value: A * r^(1 / 3)
              why: The cube root turns a mass number into a radius. Going the other way needs a cube.
        verify: near(1.2 * cbrt(answer), r * 1.2 * cbrt(A))
        steps:
          - title: Recall what all nuclei have in common
            text: |
              They have nearly the same density, so the number of nucleons is proportional to the volume.
          - title: Scale the volume
            text: |
              A sphere's volume goes as the cube of its radius.
              $$@{r}^3 = @{r^3}$$
          - title: Scale the number of nucleons
            text: |
              The constant $r_0$ cancels, so we never need its value.
              $$A = @{A} \times @{r^3} = @{A * r^3}$$
        takeaway: Nuclear density is constant, so a small gain in radius takes many more nucleons.
      - id: binding-per-nucleon
        title: Binding energy from an atomic mass
        skill: 2
        variants:
          - {name: iron, Z: 26, A: 56, M: 55.934936}
          - {name: lithium, Z: 3, A: 7, M: 7.016003}
          - {name: uranium, Z: 92, A: 238, M: 238.050788}
        let:
          S: Z * 1.007825 + (A - Z) * 1.008665
          B: (S - M) * 931.5
        prompt: |
          An atom of @{name}-@{A} ($Z = @{Z}$) has a mass of @{M} u. A hydrogen atom has 1.007825 u, and a neutron 1.008665 u. What is the binding energy per nucleon? Use 931.5 MeV for 1 u.
        number:
          answer: B / A
          decimals: 2
          unit: MeV
          slips:
            - value: B
              why: That is the total, which must be shared among @{A} nucleons.
            - value: (B - 0.511 * Z) / A
              why: That uses bare protons, although the atom's mass includes its @{Z} electrons.
            - value: B / Z
              why: That divides by the protons only. Neutrons are nucleons too.
        verify: near(M + A * answer / 931.5, A * 1.008665 - Z * 0.00084, 1e-9)
        steps:
          - title: Add up the separate parts
            text: |
              There are @{Z} protons and @{A - Z} neutrons. Using hydrogen atoms accounts for the electrons too.
              $$\begin{aligned} &@{Z} \times 1.007825 \\ &\quad + @{A - Z} \times 1.008665 \\ &= @{fix(S, 6)}\ \text{u} \end{aligned}$$
          - title: Turn the missing mass into energy
            text: |
              The atom is lighter than this by @{fix(S - M, 6)} u.
              $$@{fix(S - M, 6)} \times 931.5 \approx @{fix(B, 2)}\ \text{MeV}$$
          - title: Share it among the nucleons
            text: |
              This average lets us compare nuclei of different sizes.
              $$\frac{B}{A} = \frac{@{fix(B, 2)}}{@{A}} \approx @{fix(B / A, 2)}\ \text{MeV}$$
        takeaway: Keep every decimal place until the masses are subtracted, since the binding is under one percent of them.
      - id: barrier-at-contact
        title: The energy to make two nuclei touch
        skill: 1
        kind: chain
        variants:
          - {p: oxygen, z: 8, a: 16, t: lead, Z: 82, A: 208}
          - {p: carbon, z: 6, a: 12, t: nickel, Z: 28, A: 58}
          - {p: calcium, z: 20, a: 48, t: uranium, Z: 92, A: 238}
        let:
          r: 1.2 * cbrt(a)
          R: 1.2 * cbrt(A)
          C: 1.44 * z * Z
        prompt: |
          Model @{p}-@{a} ($Z = @{z}$) and @{t}-@{A} ($Z = @{Z}$) as uniformly charged spheres of radius $r_0A^{1/3}$, with $r_0 = 1.2$ fm. What is their electric potential energy when their surfaces just touch? Use $ke^2 = 1.44$ MeV fm.
        number:
          answer: C / (r + R)
          significant: 3
          unit: MeV
          slips:
            - value: C / R
              why: That treats the smaller nucleus as a point on the surface of the larger.
            - value: C / (1.2 * cbrt(a + A))
              why: That uses the radius of one merged nucleus. Take each cube root before adding.
        verify: near(answer, integrate(f(u) = 1.44 * z * Z / u^2, 1.2 * (a^(1 / 3) + A^(1 / 3)), Infinity), 0.0001)
        steps:
          - title: Find the size of each nucleus
            text: |
              Each radius is $r_0$ times the cube root of its mass number.
              $$\begin{aligned} 1.2 \times @{a}^{1/3} &\approx @{fix(r, 3)}\ \text{fm} \\ 1.2 \times @{A}^{1/3} &\approx @{fix(R, 3)}\ \text{fm} \end{aligned}$$
          - title: Find the distance between the charges
            text: |
              From outside, a uniform sphere acts like a point charge at its center. At contact, the centers are the sum of the radii apart, or @{fix(r + R, 2)} fm.
          - title: Evaluate the potential energy
            text: |
              $$\frac{@{z} \times @{Z} \times 1.44}{@{fix(r + R, 2)}} \approx @{sig(C / (r + R), 3)}\ \text{MeV}$$
              This **Coulomb barrier** is roughly what a collision must supply for them to fuse.
        takeaway: Two nuclei touch when their centers are the sum of their radii apart, and that distance sets the barrier.
      - id: remove-one-neutron
        title: The cost of removing one neutron
        skill: 2
        kind: chain
        variants:
          - {name: oxygen, A: 17, p: 7.751, q: 7.976}
          - {name: carbon, A: 13, p: 7.470, q: 7.680}
          - {name: neon, A: 21, p: 7.972, q: 8.032}
        let:
          S: A * p - (A - 1) * q
        prompt: |
          The binding energy per nucleon is @{p} MeV for @{name}-@{A}, and @{q} MeV for @{name}-@{A - 1}. What is the least energy needed to remove one neutron from @{name}-@{A}?
        number:
          answer: S
          decimals: 2
          unit: MeV
          slips:
            - value: p
              why: That is the average over all the nucleons, and the last neutron is held more loosely.
            - value: q - p
              why: That subtracts two averages. Each must first be multiplied by its own number of nucleons.
        verify: near(mean(concat(q * ones(A - 1), [answer])), p)
        steps:
          - title: Recover the total binding energies
            text: |
              Multiply each average by its own mass number.
              $$\begin{aligned} @{A} \times @{p} &= @{round(A * p, 3)}\ \text{MeV} \\ @{A - 1} \times @{q} &= @{round((A - 1) * q, 3)}\ \text{MeV} \end{aligned}$$
          - title: Compare two ways of taking the nucleus apart
            text: |
              Removing one neutron and then dismantling @{name}-@{A - 1} must cost the same as dismantling @{name}-@{A} at once.
          - title: Find the cost of the first stage
            text: |
              $$@{round(A * p, 3)} - @{round((A - 1) * q, 3)} \approx @{fix(S, 2)}\ \text{MeV}$$
              This is below the average, which is why adding this neutron lowered it.
        takeaway: The energy to remove a nucleon is a difference of total binding energies, not the binding per nucleon.
      - id: radius-from-mirror-nuclei
        title: A radius from two mirror nuclei
        skill: 1
        kind: chain
        variants:
          - {a: Nitrogen-15, b: oxygen-15, Z: 7, P: 115.49, Q: 111.96}
          - {a: Aluminum-27, b: silicon-27, Z: 13, P: 224.95, Q: 219.36}
          - {a: Potassium-39, b: calcium-39, Z: 19, P: 333.72, Q: 326.42}
        let:
          D: round(P - Q, 6)
          R: 0.6 * 2 * Z * 1.44 / D
        prompt: |
          @{a} ($Z = @{Z}$) is bound by @{P} MeV, and @{b} ($Z = @{Z + 1}$) by @{Q} MeV. Assume that they share one radius $R$, and differ only in their protons' repulsion energy,
          $$U = \frac35\,\frac{Z(Z - 1)\,ke^2}{R}$$
          What is $R$? Use $ke^2 = 1.44$ MeV fm.
        number:
          answer: R
          significant: 3
          unit: fm
          slips:
            - value: R * (2 * Z + 1) / (2 * Z)
              why: That uses $Z^2$, which has each proton repelling itself.
            - value: 0.6 * Z * (Z + 1) * 1.44 / D
              why: That sets one nucleus's whole repulsion equal to the difference in binding.
        verify: 'U(n) = sumOf(f(j) = j - 1, 1, n) * 1.2 * 1.44 / answer; near(P + U(Z), Q + U(Z + 1))'
        steps:
          - title: Find what the extra proton costs
            text: |
              The nuclear attraction is the same in both, so all the lost binding is extra repulsion.
              $$@{P} - @{Q} = @{D}\ \text{MeV}$$
          - title: Write that difference with the model
            text: |
              The product $Z(Z - 1)$ rises from @{Z * (Z - 1)} to @{Z * (Z + 1)}, so
              $$\Delta U = \frac35\,\frac{@{2 * Z}\,ke^2}{R}$$
          - title: Solve for the radius
            text: |
              $$R = \frac{0.6 \times @{2 * Z} \times 1.44}{@{D}} \approx @{sig(R, 3)}\ \text{fm}$$
              This simple model comes out a little above the @{fix(1.2 * cbrt(2 * Z + 1), 1)} fm given by $1.2A^{1/3}$.
        takeaway: The nuclear force treats protons and neutrons alike, so mirror nuclei differ mainly in electric energy.
  - id: radioactive-decay
    title: Radioactive Decay
    cards:
      - title: What each decay changes
        text: |
          Every decay conserves charge and the number of nucleons. An alpha particle is a helium-4 nucleus. In $\beta^-$ decay, a neutron becomes a proton, an electron and an antineutrino. A proton can become a neutron by emitting a positron ($\beta^+$) or by capturing an electron.

          | Decay | $Z$ | $A$ |
          |---|---|---|
          | Alpha | −2 | −4 |
          | $\beta^-$ | +1 | Same |
          | $\beta^+$, capture | −1 | Same |
          | Gamma | Same | Same |

          So the $\beta^-$ decay of carbon-14 ($Z = 6$) makes nitrogen-14 ($Z = 7$).
      - title: Activity is a number times a chance
        text: |
          Each nucleus has the same chance $\lambda$ of decaying per unit time. The **activity** of $N$ nuclei is
          $$R = \lambda N \qquad \lambda = \frac{\ln 2}{T_{1/2}}$$
          One decay per second is a **becquerel** (Bq). Both $N$ and $R$ halve in each **half-life**, so after a time $t$ they are multiplied by $2^{-t/T_{1/2}}$.

          A million nuclei with a half-life of 100 s have an activity of 6930 Bq. To count the nuclei in a weighed sample, multiply its moles by Avogadro's number.
    problems:
      - id: four-ways-to-decay
        title: Four daughters of one nucleus
        skill: 3
        variants:
          - {name: Actinium-226, Z: 89, N: 137}
          - {name: Neptunium-236, Z: 93, N: 143}
        prompt: |
          @{name} has @{Z} protons (p) and @{N} neutrons (n). Match each process to the nucleus that it would leave.
        match:
          - left: Alpha decay
            right: '@{Z - 2} p, @{N - 2} n'
            why: The alpha particle takes two of each.
          - left: $\beta^-$ decay
            right: '@{Z + 1} p, @{N - 1} n'
            why: A negative charge leaves, so a neutron must have become a proton.
          - left: Electron capture
            right: '@{Z - 1} p, @{N + 1} n'
            why: A proton absorbs an electron and becomes a neutron.
          - left: Alpha, then $\beta^-$
            right: '@{Z - 1} p, @{N - 3} n'
            why: Two of each leave, and one more neutron then turns into a proton.
        steps:
          - title: Separate the results by their nucleon totals
            text: |
              Beta decay and capture keep all @{Z + N} nucleons. Any process with an alpha particle leaves @{Z + N - 4}.
          - title: Follow the charge when the total is unchanged
            text: |
              Emitting an electron raises the nuclear charge to @{Z + 1}, and absorbing one lowers it to @{Z - 1}. The neutrons change the opposite way.
          - title: Follow the two with an alpha particle
            text: |
              Alpha decay leaves @{Z - 2} protons and @{N - 2} neutrons. A further $\beta^-$ decay makes those @{Z - 1} and @{N - 3}.
        takeaway: Beta processes swap one kind of nucleon for the other, while alpha decay removes two of each.
      - id: activity-of-a-speck
        title: The activity of a tiny sample
        skill: 4
        variants:
          - {name: cobalt, A: 60, m: 2, T: 5.27}
          - {name: cesium, A: 137, m: 5, T: 30.1}
          - {name: strontium, A: 90, m: 8, T: 28.9}
        let:
          N: m * 1e-6 / A * 6.022e23
          k: log(2) / (T * 3.156e7)
        prompt: |
          What is the activity of @{m} μg of pure @{name}-@{A}, not counting any daughters? Its half-life is @{T} years, and its molar mass is @{A} g/mol. Use $N_A = 6.022 \times 10^{23}$ per mole, and $3.156 \times 10^7$ s for a year.
        number:
          answer: k * N / 1e6
          significant: 3
          unit: MBq
          slips:
            - value: k * N / 1e6 / log(2)
              why: That divides by the half-life without the factor of $\ln 2$.
            - value: k * N / 2e6 / log(2)
              why: That is the average rate over a whole half-life. The rate is higher at the start.
        verify: near(integrate(f(t) = answer * 2^(-t / T), 0, 40 * T) * 3.156e13 / 6.022e17 * A, m, 0.0001)
        steps:
          - title: Count the nuclei
            text: |
              The sample is $@{sci(m * 1e-6 / A, 4)}$ mol. Multiplying by Avogadro's number gives $N \approx @{sci(N, 4)}$.
          - title: Find each one's chance of decaying per second
            text: |
              A becquerel counts decays per second, so the half-life must be in seconds.
              $$\frac{\ln(2)}{@{sci(T * 3.156e7, 4)}} \approx @{sci(k, 4)}$$
          - title: Multiply the number by the chance
            text: |
              The activity is $\lambda N \approx @{sci(k * N, 3)}$ Bq, which is @{sig(k * N / 1e6, 3)} MBq.
        takeaway: For the same number of nuclei, a shorter half-life means a proportionally higher activity.
      - id: betas-in-a-series
        title: Counting the steps of a decay series
        skill: 3
        kind: chain
        variants:
          - {a: Thorium, Z: 90, A: 232, b: lead, z: 82, B: 208}
          - {a: Uranium, Z: 92, A: 238, b: lead, z: 82, B: 206}
          - {a: Plutonium, Z: 94, A: 241, b: bismuth, z: 83, B: 209}
        let:
          n: (A - B) / 4
        prompt: |
          @{a}-@{A} ($Z = @{Z}$) becomes @{b}-@{B} ($Z = @{z}$) through a series of alpha and $\beta^-$ decays. How many $\beta^-$ decays occur?
        number:
          answer: z - Z + 2 * n
          slips:
            - value: n
              why: That is the number of alpha decays.
            - value: Z - z
              why: That is the net loss of protons, which both kinds of decay contribute to.
        run:
          python: |
            print(next(b for a in range(20) for b in range(20) if (@{A} - 4 * a, @{Z} - 2 * a + b) == (@{B}, @{z})))
        steps:
          - title: Start with the number that only one decay changes
            text: |
              Beta decay leaves the mass number alone, and each alpha removes 4.
              $$\frac{@{A} - @{B}}{4} = @{n}$$
          - title: See where those decays would leave the charge
            text: |
              Each of the @{n} alpha particles takes two protons.
              $$@{Z} - 2 \times @{n} = @{Z - 2 * n}$$
          - title: Make up the difference
            text: |
              Each $\beta^-$ decay adds one proton, and we must end with @{z}.
              $$@{z} - @{Z - 2 * n} = @{z - Z + 2 * n}$$
        takeaway: In a decay series, get the alphas from the mass number and then the betas from the charge.
      - id: nuclei-from-two-readings
        title: Counting nuclei with two readings
        skill: 4
        kind: chain
        variants:
          - {P: 800, Q: 250, t: 10}
          - {P: 1200, Q: 385, t: 3}
          - {P: 500, Q: 165, t: 24}
        let:
          k: log(P / Q) / t
          N: P * 3600 / k / 1e6
        prompt: |
          A sample of one isotope, whose daughter is stable, has an activity of @{P} Bq. After @{t} hours, this has fallen to @{Q} Bq. How many radioactive nuclei did it hold at the **first** reading, in millions?
        number:
          answer: N
          significant: 3
          unit: million
          slips:
            - value: N * log(2)
              why: That multiplies the activity by the half-life, but $1/\lambda$ is the longer mean life.
            - value: N * (1 - Q / P)
              why: That is the number that decayed between the readings.
            - value: N / 3600
              why: That mixes decays per second with a decay constant per hour.
        verify: near(answer, integrate(f(u) = P * 3600 * (Q / P)^(u / t), 0, 30 * t) / 1e6, 0.0001)
        steps:
          - title: Get the decay constant from the fall
            text: |
              The activity goes as $e^{-\lambda t}$, so per hour,
              $$\lambda = \frac{\ln(@{P}/@{Q})}{@{t}} \approx @{sig(k, 4)}$$
          - title: Put the activity in the same unit of time
            text: |
              At the first reading, there are $@{P} \times 3600 = @{commas(P * 3600)}$ decays per hour.
          - title: Find how many nuclei give that rate
            text: |
              Rearrange $R = \lambda N$.
              $$N = \frac{@{commas(P * 3600)}}{@{sig(k, 4)}} \approx @{sci(N * 1e6, 3)}$$
              That is @{sig(N, 3)} million.
        takeaway: How fast an activity falls gives the decay constant, and its size then gives the number of nuclei.
      - id: when-activities-cross
        title: When two sources are equally active
        skill: 4
        kind: chain
        variants:
          - {a: 8, b: 60, r: 2}
          - {a: 3, b: 12, r: 5}
          - {a: 14, b: 84, r: 3}
        let:
          R: r * b / a
          k: 1 / a - 1 / b
        prompt: |
          Source P has a half-life of @{a} days, and source Q of @{b} days. At first, P has @{r} times as many radioactive nuclei as Q. Both decay to stable nuclei. After how long are their **activities** equal?
        number:
          answer: log2(R) / k
          significant: 3
          unit: days
          slips:
            - value: log2(r) / k
              why: That is when the numbers of nuclei are equal. P is still more active then, since it decays faster.
            - value: log2(R) * a
              why: That holds the activity of Q fixed, but it is falling too.
        verify: near(slope(f(t) = 1000 * r * 2^(-t / a), answer), slope(g(t) = 1000 * 2^(-t / b), answer), 0.0001)
        steps:
          - title: Compare the starting activities
            text: |
              Activity is proportional to the number of nuclei over the half-life, and P is ahead on both counts.
              $$\frac{R_P}{R_Q} = @{r} \times \frac{@{b}}{@{a}} = @{R}$$
          - title: Find how fast that ratio halves
            text: |
              Dividing $2^{-t/@{a}}$ by $2^{-t/@{b}}$ subtracts the exponents. The number of halvings per day is
              $$\frac{1}{@{a}} - \frac{1}{@{b}} \approx @{sig(k, 4)}$$
          - title: Bring the ratio down to one
            text: |
              That takes $\log_2(@{R}) \approx @{sig(log2(R), 4)}$ halvings.
              $$t = \frac{@{sig(log2(R), 4)}}{@{sig(k, 4)}} \approx @{sig(log2(R) / k, 3)}\ \text{days}$$
        takeaway: Equal numbers of nuclei do not mean equal activities unless the half-lives match.
  - id: nuclear-energy
    title: Energy from Nuclei
    cards:
      - title: The Q value
        text: |
          A reaction's **Q value** is the rest energy that becomes kinetic energy or radiation.
          $$Q = (M_\text{before} - M_\text{after})c^2$$
          A negative value means that energy must be supplied. Losing 0.002 u releases $0.002 \times 931.5 \approx 1.86$ MeV.

          With atomic masses, the electrons usually cancel. Positron emission is the exception, since the daughter atom needs one electron fewer and a positron is made too.

          If a nucleus at rest splits in two, the pieces have equal momenta. By $K = p^2/(2m)$, the lighter one gets more of $Q$.
      - title: From reactions to kilograms
        text: |
          Both the **fission** of a heavy nucleus and the **fusion** of light ones make products that are more tightly bound, releasing the gain in binding energy.

          A plant's **efficiency** is its electric power over its heat output. Making 100 MW of electricity at 25% takes 400 MW of heat. One fission gives about 200 MeV, or $3.2 \times 10^{-11}$ J, so that needs $1.25 \times 10^{19}$ fissions each second.

          Multiplying such a rate by the fuel mass in one reaction gives the rate of fuel use.
    problems:
      - id: q-from-masses
        title: Does a reaction give or take energy
        skill: 5
        variants:
          - {a: Helium-4, A: 4.002603, b: Nitrogen-14, B: 14.003074, c: Oxygen-17, C: 16.999132, d: Hydrogen-1, D: 1.007825}
          - {a: Neutron, A: 1.008665, b: Lithium-6, B: 6.015123, c: Helium-4, C: 4.002603, d: Hydrogen-3, D: 3.016049}
          - {a: Hydrogen-1, A: 1.007825, b: Carbon-13, B: 13.003355, c: Nitrogen-13, C: 13.005739, d: Neutron, D: 1.008665}
        let:
          m: round(A + B - C - D, 6)
        prompt: |
          The table lists what goes into a nuclear reaction and what comes out, with the masses of neutral atoms.

          | Side | Particle | Mass (u) |
          |---|---|---|
          | In | @{a} | @{A} |
          | In | @{b} | @{B} |
          | Out | @{c} | @{C} |
          | Out | @{d} | @{D} |

          What is its Q value, taking released energy as positive? Use 931.5 MeV for 1 u.
        number:
          answer: m * 931.5
          decimals: 2
          unit: MeV
          slips:
            - value: -m * 931.5
              why: That takes after minus before. Energy is released when mass is lost.
            - value: (A + B - C) * 931.5
              why: That leaves out the lighter product, as if all its mass became energy.
        verify: near(931.5 * C + 931.5 * D + answer, 931.5 * A + 931.5 * B, 1e-9)
        steps:
          - title: Total the mass on each side
            text: |
              Both sides have the same number of electrons, so atomic masses will do. They add up to @{fix(A + B, 6)} u before and @{fix(C + D, 6)} u after.
          - title: Convert the difference to energy
            text: |
              Before minus after is $@{fix(m, 6)}$ u.
              $$@{fix(m, 6)} \times 931.5 \approx @{fix(m * 931.5, 2)}\ \text{MeV}$$
          - title: Interpret the sign
            text: |
              @{m > 0 ? "The products are lighter, so they fly apart with this much extra kinetic energy." : "The products are heavier, so the collision must supply kinetic energy to make up the mass."}
        takeaway: A reaction releases energy only if its products have less mass than what went in.
      - id: uranium-per-day
        title: A reactor's daily fuel
        skill: 6
        variants:
          - {P: 1000, h: 33}
          - {P: 600, h: 30}
          - {P: 1400, h: 35}
        let:
          H: P * 1e8 / h * 86400
          N: H / 3.204e-11
          m: N * 3.9e-25
        prompt: |
          A plant makes @{P} MW of electricity at an efficiency of @{h}%. All its heat comes from uranium-235, at 200 MeV for each fission. What mass is split in a day? One atom has a mass of $3.90 \times 10^{-25}$ kg, and 1 MeV is $1.602 \times 10^{-13}$ J.
        number:
          answer: m
          significant: 3
          unit: kg
          slips:
            - value: m * h / 100
              why: That supplies only the electricity. The fuel must provide the waste heat too.
            - value: m * (h / 100)^2
              why: That multiplies by the efficiency, but the heat must be larger than the electric output.
        verify: near(answer * 200 / (235 * 931.5) * 2.998e8^2 * h / 100 / 86400 / 1e6, P, 0.002)
        steps:
          - title: Find the heat needed in a day
            text: |
              Only @{h}% of it becomes electricity, so the core makes
              $$\frac{@{P}}{@{h / 100}} \approx @{sig(100 * P / h, 4)}\ \text{MW}$$
              Over 86,400 s, that is $@{sci(H, 4)}$ J.
          - title: Count the fissions
            text: |
              Each gives 200 MeV, which is $3.204 \times 10^{-11}$ J.
              $$\frac{@{sci(H, 4)}}{3.204 \times 10^{-11}} \approx @{sci(N, 4)}$$
          - title: Weigh the atoms that were split
            text: |
              Each fission uses up one whole atom of $3.90 \times 10^{-25}$ kg, for a total of @{sig(m, 3)} kg. Only about a thousandth of that mass becomes energy.
        takeaway: Fuel use follows a plant's heat output, which is its electric output divided by its efficiency.
      - id: alpha-share-of-energy
        title: The energy that an alpha particle gets
        skill: 5
        kind: chain
        variants:
          - {a: Radium, A: 226, P: 226.025410, b: radon, D: 222.017578}
          - {a: Polonium, A: 210, P: 209.982874, b: lead, D: 205.974465}
          - {a: Uranium, A: 238, P: 238.050788, b: thorium, D: 234.043601}
        let:
          m: round(P - D - 4.002603, 6)
          Q: 931.5 * m
        prompt: |
          @{a}-@{A} (@{P} u) decays at rest to the ground state of @{b}-@{A - 4} (@{D} u) and helium-4 (4.002603 u). These are atomic masses. What is the alpha particle's kinetic energy? Use 931.5 MeV for 1 u.
        choice:
          show: '@{sig(it, 3)} MeV'
          right: {value: Q * (A - 4) / A}
          wrong:
            - value: Q
              why: That is all the energy released, but the daughter must recoil and takes some.
            - value: Q / 2
              why: The two pieces have equal momenta, not equal energies.
            - value: Q * 4 / A
              why: That is the daughter's share. The lighter piece gets the larger part.
        verify: 'v = sqrt(2 * answer / 4.002603); near(answer + D / 2 * (4.002603 * v / D)^2, 931.5 * (P - D - 4.002603), 0.0001)'
        steps:
          - title: Find the energy released
            text: |
              The two products together are @{fix(m, 6)} u lighter than the parent.
              $$@{fix(m, 6)} \times 931.5 \approx @{fix(Q, 3)}\ \text{MeV}$$
          - title: Use momentum to divide it
            text: |
              The parent was at rest, so the pieces have equal and opposite momenta. With $K = p^2/(2m)$, the alpha particle gets @{A - 4} parts for every 4 that the daughter gets.
          - title: Take the alpha particle's share
            text: |
              There are @{A} parts in all.
              $$K = \frac{@{A - 4}}{@{A}} \times @{fix(Q, 3)} \approx @{sig(Q * (A - 4) / A, 3)}\ \text{MeV}$$
        takeaway: In a slow two-body decay, the energy is shared in inverse proportion to the masses.
      - id: positron-endpoint
        title: The fastest positron from a tracer
        skill: 5
        kind: chain
        variants:
          - {a: Fluorine-18, P: 18.000937, Z: 9, b: oxygen-18, D: 17.999160}
          - {a: Carbon-11, P: 11.011433, Z: 6, b: boron-11, D: 11.009305}
          - {a: Nitrogen-13, P: 13.005739, Z: 7, b: carbon-13, D: 13.003355}
        let:
          E: 931.5 * (P - D)
        prompt: |
          @{a} ($Z = @{Z}$) emits a positron and a neutrino to become @{b}. The neutral **atoms** have masses of @{P} u and @{D} u. Ignoring recoil, what is the positron's greatest kinetic energy? Use 931.5 MeV for 1 u, and $m_ec^2 = 0.511$ MeV.
        number:
          answer: E - 1.022
          decimals: 3
          unit: MeV
          slips:
            - value: E
              why: That would be right for electron capture. In positron emission, the electron masses do not cancel.
            - value: E - 0.511
              why: That pays for the positron, but not for the spare electron that the daughter atom sheds.
        verify: near(931.5 * P - Z * 0.511, 931.5 * D - (Z - 1) * 0.511 + 0.511 + answer, 1e-9)
        steps:
          - title: List everything that is left afterward
            text: |
              The parent atom had @{Z} electrons, and the daughter atom needs only @{Z - 1}. So the products are that atom, a spare electron, the positron and an almost massless neutrino.
          - title: Find the difference between the atoms
            text: |
              Their masses differ by @{fix(P - D, 6)} u.
              $$@{fix(P - D, 6)} \times 931.5 \approx @{fix(E, 3)}\ \text{MeV}$$
          - title: Pay for the two extra particles
            text: |
              $$@{fix(E, 3)} - 2 \times 0.511 = @{fix(E - 1.022, 3)}\ \text{MeV}$$
              The positron gets all of this when the neutrino takes almost none.
        takeaway: With atomic masses, positron emission releases two electron rest energies less than the mass difference.
      - id: tritium-per-year
        title: A fusion plant's yearly tritium
        skill: 6
        kind: chain
        variants:
          - {P: 500, h: 40}
          - {P: 1200, h: 40}
          - {P: 700, h: 35}
        let:
          Q: 4 * 7.074 - 2 * 1.112 - 3 * 2.827
          H: P * 1e8 / h * 3.156e7
          N: H / (Q * 1.602e-13)
          m: N * 5.008e-27
        prompt: |
          A plant fuses deuterium with tritium, making helium-4 and a neutron. This is its only source of heat.

          | Nucleus | $A$ | $B/A$ (MeV) |
          |---|---|---|
          | Deuterium | 2 | 1.112 |
          | Tritium | 3 | 2.827 |
          | Helium-4 | 4 | 7.074 |

          It delivers @{P} MW at an efficiency of @{h}% for a year ($3.156 \times 10^7$ s). What mass of tritium does it burn? A tritium atom is $5.008 \times 10^{-27}$ kg, and 1 MeV is $1.602 \times 10^{-13}$ J.
        number:
          answer: m
          significant: 3
          unit: kg
          slips:
            - value: m * Q / (7.074 - 1.112 - 2.827)
              why: That subtracts the binding energies per nucleon, without first turning them into totals.
            - value: m * Q / (4 * 7.074)
              why: That releases all of helium's binding energy, but the fuel was already partly bound.
            - value: m * h / 100
              why: That turns all the fusion energy into electricity.
        verify: near(answer * (2.014102 + 3.016049 - 4.002603 - 1.008665) / 3.016049 * 2.998e8^2 * h / 100 / 3.156e13, P, 0.001)
        steps:
          - title: Find the energy from one reaction
            text: |
              It is the gain in total binding energy, and a free neutron has none. Multiplying each average by its $A$ gives, in MeV,
              $$28.296 - 2.224 - 8.481 = 17.591$$
              That is $@{sci(Q * 1.602e-13, 4)}$ J.
          - title: Find the heat needed in a year
            text: |
              The fusion power is $@{P}/@{h / 100} = @{100 * P / h}$ MW, which adds up to $@{sci(H, 4)}$ J.
          - title: Count the reactions
            text: |
              Divide the year's heat by the heat from one.
              $$\frac{@{sci(H, 4)}}{@{sci(Q * 1.602e-13, 4)}} \approx @{sci(N, 4)}$$
          - title: Weigh the tritium
            text: |
              Each reaction uses one atom of $5.008 \times 10^{-27}$ kg, for a total of @{sig(m, 3)} kg.
        takeaway: The energy from one reaction is the gain in total binding energy, and it sets how many fuel atoms are needed.
