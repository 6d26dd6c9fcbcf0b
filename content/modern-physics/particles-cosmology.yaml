skills:
  - Relate a hadron's charge to the quarks inside it
  - Check a reaction against the conservation laws
  - Work out which interaction causes a decay
  - Find the least energy that can create new particles
  - Follow the background radiation's temperature with redshift
  - Place events in the early universe by their energies
lessons:
  - id: quarks-and-conservation
    title: Quarks and Conservation Laws
    cards:
      - title: Hadrons are made of quarks
        text: |
          A **baryon** is three quarks, and a **meson** is a quark with an antiquark. Both are **hadrons**.

          | Quarks | Charge |
          |---|---|
          | $u$, $c$, $t$ | $+\tfrac23 e$ |
          | $d$, $s$, $b$ | $-\tfrac13 e$ |

          Every quark has a **baryon number** of $\tfrac13$, and the $s$ quark has a **strangeness** of $S = -1$. An antiquark, written with a bar, has all these signs reversed.

          The proton is $uud$, with a charge of $+e$. The meson $\pi^+$ is $u\bar d$, with the same charge but no baryon number.
      - title: What must balance
        text: |
          A reaction conserves energy, charge and baryon number. So a lone particle can decay only into products with less total mass.

          It also conserves a **lepton number** for each family. The $e^-$ and its neutrino $\nu_e$ count $+1$ toward the electron number, while $e^+$ and $\bar\nu_e$ count $-1$. The muon and tau families work the same way, although a neutrino can later change family in flight.

          In $n \to p + e^- + \bar\nu_e$, the charge stays 0, the baryon number 1 and the electron number 0. Strangeness is conserved too, except by the weak interaction.
    problems:
      - id: charges-of-four-hadrons
        title: Adding up quark charges
        skill: 1
        prompt: |
          Match each combination of quarks to the charge of the hadron that it makes. A bar marks an antiquark.
        match:
          - left: $uuc$
            right: $+2e$
            why: All three quarks have two thirds of a unit.
          - left: $c\bar s$
            right: $+e$
            why: The antiquark has plus one third, which adds to the two thirds of $c$.
          - left: $uss$
            right: $0$
            why: Two charges of minus one third cancel the two thirds of $u$.
          - left: $\bar u\bar u\bar d$
            right: $-e$
            why: This is the antiproton, with every charge of $uud$ reversed.
        steps:
          - title: Sort the quarks into two charge types
            text: |
              In units of $e$, both $u$ and $c$ have $+\tfrac23$, while $d$ and $s$ have $-\tfrac13$.
          - title: Add the combinations without bars
            text: |
              For $uuc$ and then $uss$,
              $$\begin{aligned} \tfrac23 + \tfrac23 + \tfrac23 &= 2 \\ \tfrac23 - \tfrac13 - \tfrac13 &= 0 \end{aligned}$$
          - title: Reverse the sign of each antiquark
            text: |
              For $c\bar s$ and then $\bar u\bar u\bar d$,
              $$\begin{aligned} \tfrac23 + \tfrac13 &= 1 \\ -\tfrac23 - \tfrac23 + \tfrac13 &= -1 \end{aligned}$$
        takeaway: Quark charges come in thirds, but every hadron's total is a whole number.
      - id: which-law-forbids
        title: Why a decay is never seen
        skill: 2
        variants:
          - {r: '\mu^- \to e^- + \gamma', data: 'The rest energies are 106 MeV for the muon and 0.5 MeV for the electron.', key: lep, q: 'The charge is −1 on both sides.', b: 'There are no baryons on either side.', l: 'The muon number falls from 1 to 0, and the electron number rises from 0 to 1.', m: 'The products have far less mass than the muon.'}
          - {r: 'n \to \pi^+ + \pi^-', data: 'The rest energies are 940 MeV for the neutron and 140 MeV for each pion.', key: bar, q: 'The total charge is 0 on both sides.', b: 'The neutron is a baryon but pions are mesons, so the baryon number falls from 1 to 0.', l: 'There are no leptons on either side.', m: 'The pions need only 280 MeV of the 940 MeV available.'}
          - {r: 'p \to n + e^+ + \nu_e', data: 'The rest energies are 938.3 MeV for the proton, 939.6 MeV for the neutron and 0.5 MeV for the positron.', key: en, q: 'The charge is +1 on both sides.', b: 'There is one baryon on each side.', l: 'The positron counts −1 and the neutrino +1, so the electron number stays 0.', m: 'The products need at least 940.1 MeV, but the proton has only 938.3 MeV in its rest frame.'}
        prompt: |
          This decay of a free particle has never been seen.
          $$@{r}$$
          @{data} Which of these would it fail to conserve?
        choice:
          pick: key
          options:
            - id: ch
              text: Electric charge
              why: '@{q}'
            - id: bar
              text: Baryon number
              why: '@{b}'
            - id: lep
              text: Lepton family number
              why: '@{l}'
            - id: en
              text: Total energy
              why: '@{m}'
        steps:
          - title: Count the charge and the baryons
            text: |
              @{q} @{b}
          - title: Count each family of leptons separately
            text: |
              @{l}
          - title: Compare the rest energies
            text: |
              @{m} So of these four laws, the one that fails is conservation of @{key == "lep" ? "lepton family number" : key == "bar" ? "baryon number" : "energy"}.
        takeaway: A decay must pass every conservation test, and one failure is enough to forbid it.
      - id: missing-neutrinos
        title: The unseen products of a tau decay
        skill: 2
        prompt: |
          A positive tau, the antiparticle of $\tau^-$, decays into a positive muon and two neutral leptons. Which pair are they?
        choice:
          right: $\nu_\mu$ and $\bar\nu_\tau$
          wrong:
            - text: $\bar\nu_\mu$ and $\nu_\tau$
              why: That counts positive leptons as particles. It is the pair for the decay of a negative tau.
            - text: $\nu_\mu$ and $\bar\nu_\mu$
              why: That balances the total lepton number, but nothing carries on the tau number.
            - text: $\bar\nu_\mu$ and $\bar\nu_\tau$
              why: The positive muon already counts $-1$, so this makes the muon number $-2$.
        steps:
          - title: Write the family numbers at the start
            text: |
              The $\tau^+$ is an antilepton, so the tau number is $-1$. The muon number is 0.
          - title: Carry on the parent's family number
            text: |
              No charged tau is left, so a $\bar\nu_\tau$ must carry the $-1$.
          - title: Cancel the new family's number
            text: |
              The $\mu^+$ brings a muon number of $-1$, and a $\nu_\mu$ returns the total to zero.
        takeaway: Balance each lepton family on its own, remembering that the positive leptons are the antiparticles.
      - id: quarks-from-numbers
        title: Building an antibaryon
        skill: 1
        kind: chain
        prompt: |
          A hadron has a baryon number of $-1$, a strangeness of $+2$ and a charge of $+e$. Which combination is it?
        choice:
          right: $\bar d\bar s\bar s$
          wrong:
            - text: $\bar u\bar s\bar s$
              why: The $\bar u$ has a charge of $-\tfrac23 e$, which makes this one neutral.
            - text: $dss$
              why: The $s$ quark has a strangeness of $-1$, so this has all three numbers reversed.
            - text: $\bar d\bar d\bar s$
              why: The charge and baryon number fit, but one $\bar s$ gives a strangeness of only $+1$.
        steps:
          - title: Get the type of hadron from its baryon number
            text: |
              Each antiquark counts $-\tfrac13$, so a total of $-1$ means three antiquarks.
          - title: Use the strangeness to name some of them
            text: |
              An $s$ quark has $S = -1$, so $S = +2$ takes two $\bar s$. Together they carry a charge of $+\tfrac23 e$.
          - title: Let the charge choose the last one
            text: |
              It must supply $1 - \tfrac23 = \tfrac13$ of a unit, with no strangeness. That is a $\bar d$.
        takeaway: Baryon number gives the kind of hadron, strangeness names some of its quarks, and charge gives the rest.
      - id: unknown-product
        title: An unknown particle in a collision
        skill: 2
        kind: chain
        variants:
          - {r: 'K^- + p \to K^+ + X', key: dss, Q0: 0, S0: -1, Q1: 1, S1: 1}
          - {r: '\pi^- + p \to K^+ + X', key: dds, Q0: 0, S0: 0, Q1: 1, S1: 1}
          - {r: 'K^- + p \to K^+ + K^0 + X', key: sss, Q0: 0, S0: -1, Q1: 1, S1: 2}
          - {r: 'K^- + p \to K^0 + X', key: uss, Q0: 0, S0: -1, Q1: 0, S1: 1}
        let:
          Q: Q0 - Q1
          S: S0 - S1
        prompt: |
          This reaction goes by the strong interaction.
          $$@{r}$$
          The mesons are $K^+ = u\bar s$, $K^0 = d\bar s$, $K^- = s\bar u$ and $\pi^- = d\bar u$. Which quarks make up $X$?
        choice:
          pick: key
          options:
            - id: dds
              text: $dds$
              why: That has a strangeness of $-1$, but the reaction needs $@{S}$ once the incoming kaon is counted.
            - id: dss
              text: $dss$
              why: That has $Q = -1$ and $S = -2$, but the reaction needs $Q = @{Q}$ and $S = @{S}$.
            - id: uss
              text: $uss$
              why: That is neutral, so nothing would cancel the charge of the outgoing $K^+$.
            - id: sss
              text: $sss$
              why: That has a strangeness of $-3$, but only one $\bar s$ is made here, which leaves $@{S}$.
        run:
          python: |
            parts = {"K^+": "uS", "K^0": "dS", "K^-": "sU", "pi^-": "dU", "p": "uud"}
            a, b = ("".join(parts.get(w.lstrip(chr(92)), "") for w in side.split()) for side in r"@{r}".split(chr(92) + "to"))
            net = a + b.swapcase()
            print("".join(q * (net.count(q) - net.count(q.upper())) for q in "uds"))
        steps:
          - title: Balance the baryon number and the charge
            text: |
              The proton is the only baryon going in, so $X$ is a baryon. The total charge is 0 and the other products carry @{Q1}, so $X$ has $Q = @{Q}$.
          - title: Balance the strangeness
            text: |
              The strong interaction keeps the total at $@{S0}$. Each outgoing kaon holds an $\bar s$, worth $+1$.
              $$S_X = @{S0} - @{S1} = @{S}$$
          - title: Choose three quarks with those totals
            text: |
              The strangeness calls for @{plural(-S, "strange quark")}, with a charge of $@{frac(S, 3)}$ in all. Three quarks with $Q = @{Q}$ must then be $@{key}$.
        takeaway: The strong interaction makes strange quarks only in pairs with their antiquarks.
  - id: forces-and-thresholds
    title: Decays and Collisions
    cards:
      - title: Three interactions leave different clues
        text: |
          A particle usually decays by the fastest interaction that is allowed.

          | Interaction | Typical life (s) | Clue |
          |---|---|---|
          | Strong | $10^{-23}$ | Only hadrons |
          | Electromagnetic | $10^{-20}$ to $10^{-16}$ | Photons |
          | Weak | Over $10^{-13}$ | Neutrinos |

          Only the **weak** interaction can change a quark's type. So $K^+ \to \pi^+ + \pi^0$ is weak although it makes only hadrons, because its $\bar s$ disappears.

          A very short mean life $\tau$ shows up as a spread in rest energy, the **width** $\Gamma = \hbar/\tau$.
      - title: Not all the energy is available
        text: |
          New particles must carry the beam's momentum, so some energy stays kinetic. At **threshold**, they all move together as one body of total mass $M$. Its invariant, $E^2 - (pc)^2$, must equal that of the colliding pair.

          Write masses and momenta in energy units. For a beam particle of mass $m_a$ and total energy $E_a$, hitting $m_b$ at rest,
          $$M^2 = m_a^2 + m_b^2 + 2E_am_b$$
          With two 1 GeV particles, reaching $M = 4$ GeV takes $E_a = 7$ GeV, of which 6 GeV is kinetic.
    problems:
      - id: three-baryon-decays
        title: The force behind three decays
        skill: 3
        prompt: |
          The $\Delta^0$ is $udd$, while the $\Sigma^0$ and $\Lambda$ are both $uds$. The proton is $uud$, and the $\pi^-$ is $d\bar u$. Match each decay to the interaction that causes it.
        match:
          - left: $\Delta^0 \to p + \pi^-$
            right: Strong
            why: It only adds a $u\bar u$ pair, so no quark changes its type.
          - left: $\Sigma^0 \to \Lambda + \gamma$
            right: Electromagnetic
            why: The same quarks drop to a lower energy by emitting a photon.
          - left: $\Lambda \to p + \pi^-$
            right: Weak
            why: The strange quark disappears, which no other interaction allows.
        steps:
          - title: Look for a quark that changes its type
            text: |
              The $\Lambda$ has an $s$ quark, and neither of its products does. That decay must be weak.
          - title: Look for a product that is not a hadron
            text: |
              The $\Sigma^0$ keeps its quarks but emits a photon, which is the carrier of the electromagnetic interaction.
          - title: Check whether anything blocks the fastest route
            text: |
              The products of the $\Delta^0$ hold its own $udd$ plus a new $u\bar u$ pair. The strong interaction can do that, so it gets there first.
        takeaway: Two decays with the same products can have different causes, so always compare the quarks before and after.
      - id: force-from-a-track
        title: A decay's cause from its flight
        skill: 3
        kind: chain
        variants:
          - {m: 1.87, p: 30, d: 5.0}
          - {m: 5.28, p: 60, d: 5.6}
          - {m: 0.498, p: 4, d: 215}
        let:
          t: d / 1000 / 3e8 * m / p
        prompt: |
          Mesons with a rest energy of @{m} GeV and a momentum of @{p} GeV/$c$ travel an average of @{d} mm before decaying into hadrons. What is their mean life at rest, and which interaction causes the decay? Use $c = 3.00 \times 10^8$ m/s.
        choice:
          show: '$@{sci(it[1] * 1e-12, 2)}$ s, @{it[2] == 1 ? "weak" : "strong"}'
          right: {value: '[t * 1e12, 1]'}
          wrong:
            - value: '[t * 1e12, 2]'
              why: Hadrons as products do not prove a strong decay, which would take only about $10^{-23}$ s.
            - value: '[t * 1e12 * p / m, 1]'
              why: That is about the time in the lab, which is stretched by time dilation.
            - value: '[t * 1e12 * p / m, 2]'
              why: That leaves out time dilation, and a strong decay would be over within a few femtometers.
        verify: 'v = p / hypot(p, m); near(v * 0.3 * answer[1] / sqrt(1 - v^2), d) and answer[2] == (answer[1] > 0.1 ? 1 : 2)'
        steps:
          - title: Relate the flight to the meson's own clock
            text: |
              In the lab it lives for $\gamma\tau$ and covers $d = \gamma\beta c\tau$. The momentum gives just the product that we need.
              $$\gamma\beta = \frac{pc}{mc^2} = \frac{@{p}}{@{m}} \approx @{sig(p / m, 3)}$$
          - title: Solve for the mean life
            text: |
              With the distance in meters, $\tau$ is
              $$\frac{@{d / 1000}}{@{sig(p / m, 3)} \times 3.00 \times 10^8} \approx @{sci(t, 2)}\ \text{s}$$
          - title: Compare with each interaction's time scale
            text: |
              Strong decays take about $10^{-23}$ s, and electromagnetic ones up to about $10^{-16}$ s. A life this long means that only the weak interaction can act.
        takeaway: A hadron that flies a visible distance before decaying must be decaying weakly.
      - id: photon-threshold
        title: Making a meson with a photon
        skill: 4
        variants:
          - {name: a neutral pion, m: 135}
          - {name: an eta meson, m: 548}
          - {name: a phi meson, m: 1019}
        let:
          E: ((938 + m)^2 - 938^2) / (2 * 938)
        prompt: |
          A photon strikes a proton at rest and is absorbed, leaving the proton and @{name}. Their rest energies are 938 MeV and @{m} MeV. What is the least photon energy that can do this?
        number:
          answer: E
          significant: 3
          unit: MeV
          slips:
            - value: m
              why: That leaves the products at rest, but they must carry the photon's momentum.
            - value: (938 + m)^2 / (2 * 938)
              why: That leaves the target's own mass out of the invariant.
        verify: near(answer + 938, hypot(938 + m, answer))
        steps:
          - title: Describe the products at threshold
            text: |
              They waste no energy on relative motion, and move off as one body with $M = 938 + @{m} = @{938 + m}$ MeV.
          - title: Equate the invariant before and after
            text: |
              A photon of energy $E$ also has $pc = E$, and the proton adds only its rest energy.
              $$(E + 938)^2 - E^2 = @{938 + m}^2$$
          - title: Solve for the photon's energy
            text: |
              The terms in $E^2$ cancel.
              $$E = \frac{@{938 + m}^2 - 938^2}{2 \times 938} \approx @{sig(E, 3)}\ \text{MeV}$$
        takeaway: A beam must pay for the new mass and also for the motion that conserves its momentum.
      - id: fixed-target-threshold
        title: The beam energy for strange particles
        skill: 4
        kind: chain
        variants:
          - {r: '\pi^- + p \to K^0 + \Lambda', beam: pion, a: 140, c: 498, d: 1116}
          - {r: '\pi^+ + p \to K^+ + \Sigma^+', beam: pion, a: 140, c: 494, d: 1189}
          - {r: 'K^- + p \to K^+ + \Xi^-', beam: kaon, a: 494, c: 494, d: 1322}
        let:
          M: c + d
          E: (M^2 - a^2 - 938^2) / (2 * 938)
        prompt: |
          A beam of @{beam}s hits protons at rest.
          $$@{r}$$
          From left to right, the rest energies are @{a}, 938, @{c} and @{d} MeV. What is the least **kinetic** energy that a beam particle needs?
        number:
          answer: E - a
          significant: 3
          unit: MeV
          slips:
            - value: M - a - 938
              why: That pays only for the gain in mass, and leaves nothing for the products' motion.
            - value: E
              why: That is the beam particle's total energy, including its rest energy.
        verify: 'p = sqrt((answer + a)^2 - a^2); near(answer + a + 938, hypot(c, p * c / (c + d)) + hypot(d, p * d / (c + d)))'
        steps:
          - title: Find the least invariant mass that will do
            text: |
              At threshold the two products share one velocity, so $M = @{c} + @{d} = @{M}$ MeV.
          - title: Write the invariant for the beam and target
            text: |
              It is $(E + 938)^2 - (pc)^2$. The beam particle has $E^2 - (pc)^2 = @{a}^2$, so expanding gives
              $$@{M}^2 = @{a}^2 + 938^2 + 1876E$$
          - title: Solve for the total energy
            text: |
              In MeV, the beam particle needs
              $$\frac{@{M}^2 - @{a}^2 - 938^2}{1876} \approx @{fix(E, 1)}$$
          - title: Remove its rest energy
            text: |
              That leaves $@{fix(E, 1)} - @{a} \approx @{sig(E - a, 3)}$ MeV. Only @{M - a - 938} MeV of it becomes new mass.
        takeaway: With a target at rest, the threshold kinetic energy is always more than the gain in rest energy.
      - id: unequal-collider
        title: A collider with unequal beams
        skill: 4
        kind: chain
        variants:
          - {M: 10.58, A: 8}
          - {M: 3.77, A: 5}
          - {M: 91.2, A: 70}
        prompt: |
          Electrons of @{A} GeV meet positrons head on. What positron energy lets a pair annihilate into a single particle with a rest energy of @{M} GeV? Neglect the electron's mass.
        number:
          answer: M^2 / (4 * A)
          significant: 3
          unit: GeV
          slips:
            - value: M / 2
              why: That is right only when both beams have the same energy.
            - value: M^2 / (2 * A)
              why: That keeps the cross term from the energies, but misses the equal one from the opposing momenta.
        verify: 'v = (A - answer) / (A + answer); near(M / sqrt(1 - v^2), A + answer)'
        steps:
          - title: Add the energies and the momenta
            text: |
              For a positron energy $E$, the total is $@{A} + E$. Each beam's $pc$ equals its energy and they oppose, so the net value is $@{A} - E$.
          - title: Form the invariant mass
            text: |
              The squared terms cancel, and the cross terms add.
              $$\begin{aligned} M^2 &= (@{A} + E)^2 - (@{A} - E)^2 \\ &= @{4 * A}E \end{aligned}$$
          - title: Match it to the new particle
            text: |
              $$E = \frac{@{M}^2}{@{4 * A}} \approx @{sig(M^2 / (4 * A), 3)}\ \text{GeV}$$
              The beams total more than @{M} GeV, because the new particle is made in motion.
        takeaway: For light particles meeting head on, the available energy is twice the geometric mean of the beam energies.
  - id: the-cooling-universe
    title: The Cooling Universe
    cards:
      - title: Expansion stretches light
        text: |
          As the universe expands, every wavelength grows with it. Light that arrives with a **redshift** $z$ has been stretched by
          $$\frac{\lambda_\text{seen}}{\lambda_\text{emitted}} = 1 + z$$
          The **cosmic microwave background** is blackbody radiation, now at 2.725 K. Stretching keeps its shape but lowers its temperature, so in the past
          $$T = 2.725(1 + z)\ \text{K}$$
          At $z = 1$, distances between galaxies were half as large. The radiation was at 5.45 K, and its photons were packed eight times as densely.
      - title: Structure forms as the heat fades
        text: |
          Typical particle energies in the early universe were about $kT$, and they fell steadily. A bound object could last only once $kT$ was **below** its binding energy, often far below, as photons outnumber nucleons by a billion to one. Likewise, particle pairs stopped being replaced once $kT$ fell below their rest energy.

          So higher-energy events came first. While radiation dominated, $T$ fell as $1/\sqrt{t}$, with $kT$ near 1 MeV at 1 s. Cooling ten times more took a hundred times as long.
    problems:
      - id: background-at-a-quasar
        title: The background around a distant cloud
        skill: 5
        variants:
          - {L: 425.6}
          - {L: 608.0}
          - {L: 851.2}
        let:
          s: round(L / 121.6, 6)
        prompt: |
          A distant gas cloud emitted a hydrogen line at 121.6 nm. Cosmic expansion has stretched it to @{L} nm. The background radiation is at 2.725 K today. What was its temperature when the light set out?
        number:
          answer: 2.725 * s
          significant: 3
          unit: K
          slips:
            - value: 2.725 * (s - 1)
              why: That multiplies by $z$, but lengths have grown by $1 + z$.
            - value: 2.725 * (s + 1)
              why: The ratio of the wavelengths is already $1 + z$, so nothing should be added to it.
            - value: 2.725 / s
              why: Expansion cools the radiation, so it was hotter in the past.
        verify: near((2898 / answer) / 121.6, (2898 / 2.725) / L)
        steps:
          - title: Find how much the universe has grown
            text: |
              The line has been stretched by the same factor as space.
              $$1 + z = \frac{@{L}}{121.6} = @{s}$$
          - title: Apply that to the background's photons
            text: |
              Their wavelengths were also @{s} times shorter. By Wien's law, a blackbody with a shorter peak is hotter in proportion.
          - title: Scale today's temperature
            text: |
              At the cloud's redshift of @{s - 1},
              $$T = 2.725 \times @{s} \approx @{sig(2.725 * s, 3)}\ \text{K}$$
        takeaway: The background radiation has cooled by the same factor that light from that time has been stretched.
      - id: order-of-the-early-universe
        title: Five milestones after the Big Bang
        skill: 6
        prompt: |
          Use the energy scale of each process to put these events in order, **earliest** first. The W boson has a rest energy of 80 GeV. Freeing the last electron takes 54 eV for helium and 13.6 eV for hydrogen.
        order:
          - text: Collisions stop making W bosons
            why: Making them takes tens of GeV, the highest energy here.
          - text: Quarks bind into protons and neutrons
            why: This happens near 150 MeV, far below the mass of the W but above any nuclear energy.
          - text: Nucleons fuse into helium nuclei
            why: The nucleons must exist already, and they are held by only a few MeV each.
          - text: Helium nuclei capture electrons
            why: Electrons are held by tens of eV, far more weakly than nucleons are.
          - text: Protons capture electrons
            why: Hydrogen holds an electron more weakly than helium does, so it must wait for cooler radiation.
        steps:
          - title: Link time to energy
            text: |
              The early universe only cooled. So the process with the highest energy scale was the first to be affected.
          - title: Give each event its scale
            text: |
              | Event | Scale |
              |---|---|
              | Making W bosons | 80 GeV |
              | Binding quarks | 150 MeV |
              | Binding nucleons | A few MeV |
              | Helium's electron | 54 eV |
              | Hydrogen's electron | 13.6 eV |
          - title: Read down from the highest
            text: |
              That is the order in time. Helium takes electrons before hydrogen does, since its double charge holds them against hotter radiation.
        takeaway: In a cooling universe, the more tightly something is bound, the earlier it can survive.
      - id: age-at-an-energy
        title: The age of the universe at a temperature
        skill: 6
        kind: chain
        variants:
          - {T: 0.9, what: deuterium began to survive}
          - {T: 2, what: positrons were rapidly disappearing}
          - {T: 0.4, what: the fusion of light nuclei was ending}
        let:
          E: 0.08617 * T
        prompt: |
          In the early universe, @{what} at about $@{sci(T * 1e9, 1)}$ K. In a simple model, $T$ is proportional to $1/\sqrt{t}$, and $kT$ is 1.00 MeV at $t = 1.00$ s. At what age does the model reach this temperature? Use $k = 8.617 \times 10^{-11}$ MeV/K.
        number:
          answer: 1 / E^2
          significant: 3
          unit: s
          slips:
            - value: 1 / E
              why: That makes the temperature fall as $1/t$, which is too fast.
            - value: 1 / sqrt(E)
              why: That takes a square root of the cooling factor, but solving for the time squares it.
        verify: near(ode(f(u, y) = -y / 2, 0, 1 / 0.08617, log(answer)), T, 0.0001)
        steps:
          - title: Turn the temperature into an energy
            text: |
              The model is fixed in MeV, and each billion kelvins is worth 0.08617 MeV.
              $$0.08617 \times @{T} \approx @{sig(E, 4)}\ \text{MeV}$$
          - title: Find how much cooling that takes
            text: |
              Since the first second, the temperature has been divided by
              $$\frac{1.00}{@{sig(E, 4)}} \approx @{sig(1 / E, 4)}$$
          - title: Convert the cooling into time
            text: |
              If $T$ goes as $1/\sqrt{t}$, then $t$ goes as $1/T^2$.
              $$t = 1.00 \times @{sig(1 / E, 4)}^2 \approx @{sig(1 / E^2, 3)}\ \text{s}$$
        takeaway: While radiation dominated, the age of the universe went as the inverse square of its temperature.
      - id: when-radiation-matched-matter
        title: When light weighed as much as matter
        skill: 5
        kind: chain
        variants:
          - {m: 1500, what: all matter}
          - {m: 235, what: ordinary matter}
          - {m: 1260, what: dark matter}
        let:
          r: m / 0.26
        prompt: |
          Today the background photons are at 2.725 K and hold 0.260 MeV per cubic meter. The rest energy of @{what} averages @{m} MeV per cubic meter. Assume that expansion conserves the numbers of photons and of matter particles. What was the photons' temperature when these two energy densities were equal?
        number:
          answer: 2.725 * r
          significant: 3
          unit: K
          slips:
            - value: 2.725 * r^0.25
              why: That holds the density of matter fixed, but it was also higher in the past.
            - value: r
              why: That is the factor $1 + z$, which must still multiply today's temperature.
        verify: near(0.26 * (answer / 2.725)^4, m / (2.725 / answer)^3)
        steps:
          - title: Scale each density back in time
            text: |
              Both kinds of particle were packed $(1 + z)^3$ times as densely. Each photon also had $1 + z$ times its present energy, while rest energies stay fixed.
          - title: Find when the photons catch up
            text: |
              Setting $0.260(1 + z)^4$ equal to $@{m}(1 + z)^3$ leaves just one factor.
              $$1 + z = \frac{@{m}}{0.260} \approx @{sig(r, 4)}$$
          - title: Find the temperature at that redshift
            text: |
              It was higher by this same factor.
              $$T = 2.725 \times @{sig(r, 4)} \approx @{sig(2.725 * r, 3)}\ \text{K}$$
        takeaway: Radiation thins out faster than matter by one factor of the expansion, so it dominated at early times.
      - id: redshift-when-bound
        title: When the hottest photons run out
        skill: 6
        kind: chain
        variants:
          - {what: a hydrogen atom, B: 13.6}
          - {what: a He⁺ ion, B: 54.4}
          - {what: a neutral helium atom, B: 24.6}
        let:
          X: log(1.6e9)
          T: B / X / 8.617e-5
        prompt: |
          It takes @{B} eV to ionize @{what}. There are $1.6 \times 10^9$ background photons for each nucleon. In a rough model, a fraction $e^{-E/kT}$ of them have more than an energy $E$. At what redshift does this model leave just one ionizing photon per nucleon? Use $k = 8.617 \times 10^{-5}$ eV/K, and 2.725 K for today's temperature.
        number:
          answer: T / 2.725 - 1
          significant: 3
          slips:
            - value: B / 8.617e-5 / 2.725 - 1
              why: That sets $kT$ equal to the binding energy, when each nucleon still faces hundreds of millions of ionizing photons.
            - value: T
              why: That is the temperature in kelvins, which must be compared with today's.
        verify: near(1.6e9 * exp(-B / (8.617e-5 * 2.725 * (1 + answer))), 1, 0.0001)
        steps:
          - title: Find how rare the ionizing photons must be
            text: |
              Only one photon in $1.6 \times 10^9$ may exceed the binding energy, so
              $$\frac{E}{kT} = \ln(1.6 \times 10^9) \approx @{sig(X, 4)}$$
          - title: Solve for the temperature
            text: |
              The thermal energy is that many times below @{B} eV.
              $$\frac{@{B}}{@{sig(X, 4)} \times 8.617 \times 10^{-5}} \approx @{sig(T, 4)}\ \text{K}$$
          - title: Compare with today
            text: |
              $$z = \frac{@{sig(T, 4)}}{2.725} - 1 \approx @{sig(T / 2.725 - 1, 3)}$$
              A full calculation puts the capture of electrons later still, but this shows why it waits until $kT$ is far below the binding energy.
        takeaway: Photons so outnumber atoms that the rare, energetic ones keep matter ionized long after the typical photon cannot.
