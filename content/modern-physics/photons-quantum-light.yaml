skills:
  - Link a blackbody's temperature to its peak and its power
  - Find the energy and momentum that photons carry
  - Work out a photoelectric stopping potential
  - Read a work function from photoelectric data
  - Follow wavelength and energy through Compton scattering
  - Relate an X-ray tube's voltage to its shortest wavelength
lessons:
  - id: glow-and-photons
    title: Thermal Glow and Photons
    cards:
      - title: Hotter means bluer and brighter
        text: |
          A **blackbody** absorbs all light, and its glow depends only on its temperature in kelvins. Its spectrum, per unit wavelength, peaks where
          $$\lambda_\text{peak}T = 2898\ \mu\text{m}\,\text{K}$$
          This is **Wien's law**. The total power from an area $A$ follows the **Stefan-Boltzmann law**, $P = \sigma AT^4$.

          Going from 3000 K to 4000 K moves the peak from 0.97 μm to 0.72 μm and multiplies the power by 3.16. The hotter surface is brighter at every wavelength.
        figures:
          - alt: Two blackbody curves. The one for 4000 K peaks near 0.72 micrometers and lies everywhere above the one for 3000 K, which peaks near 0.97.
            plot: |
              x 0..3 "λ (μm)" step=0.5
              y 0..0.04 "Intensity" bare
              axes height=120 legend
              fn 1/(x^5*(exp(3.597/x) - 1)) on=0.1..3 "4000 K"
              fn 1/(x^5*(exp(4.796/x) - 1)) on=0.1..3 "3000 K" dashed
      - title: Light comes in packets
        text: |
          The blackbody spectrum can be explained only if light is exchanged in packets, called **photons**. Each has
          $$E = hf = \frac{hc}{\lambda} \qquad p = \frac{E}{c}$$
          It is quickest to use $hc = 1240$ eV nm, where 1 eV is $1.602 \times 10^{-19}$ J. A 620 nm photon has an energy of 2 eV and a momentum of 2 eV/$c$.

          A beam's power is the energy of one photon times the number per second. Whatever absorbs a photon also takes its momentum.
    problems:
      - id: photons-per-pulse
        title: Counting the photons in a pulse
        skill: 2
        variants:
          - {P: 5, t: 2, L: 650}
          - {P: 3, t: 4, L: 532}
          - {P: 8, t: 5, L: 405}
        let:
          E: 1240 / L
          N: P * t * 10 / (E * 1.602)
        prompt: |
          A @{L} nm laser emits @{P} mW for @{t} ns. How many photons are in the pulse, in millions? Use $hc = 1240$ eV nm, and $1.602 \times 10^{-19}$ J for 1 eV.
        number:
          answer: N
          significant: 3
          unit: million
          slips:
            - value: N / t
              why: That is the number emitted in one nanosecond, and the pulse lasts for @{t}.
            - value: N * E
              why: That is the pulse's energy in MeV. Each photon carries more than 1 eV of it.
        verify: near(answer * 1e6 * 6.626e-34 * 2.998e8 / (L * 1e-9) / (t * 1e-9) * 1000, P, 0.001)
        steps:
          - title: Find the energy of one photon
            text: |
              It depends on the wavelength alone.
              $$E = \frac{1240}{@{L}} \approx @{sig(E, 4)}\ \text{eV}$$
              That is $@{sci(E * 1.602e-19, 4)}$ J.
          - title: Find the energy of the pulse
            text: |
              Energy is power times time, and a milliwatt for a nanosecond is $10^{-12}$ J. So the pulse holds $@{P * t} \times 10^{-12}$ J.
          - title: Divide the pulse into photons
            text: |
              $$\frac{@{P * t} \times 10^{-12}}{@{sci(E * 1.602e-19, 4)}} \approx @{sci(N * 1e6, 3)}$$
              That is @{sig(N, 3)} million, which is why even a faint beam seems continuous.
        takeaway: Wavelength sets the energy of each photon, and power then sets how many arrive.
      - id: power-from-two-peaks
        title: Two spectra of one furnace
        skill: 1
        variants:
          - {a: 3, b: 2}
          - {a: 2, b: 1}
          - {a: 2.5, b: 1.5}
        let:
          r: a / b
        prompt: |
          The plot shows a blackbody's spectrum before and after its temperature changes. Each curve is scaled to the same height, with a dot at its peak. By what factor is the total radiated power multiplied?
        figures:
          - alt: The curve for before peaks at @{a} micrometers, and the curve for after peaks at @{b} micrometers.
            plot: |
              x 0..4 "λ (μm)" step=0.5
              y 0..1.2 "Scaled intensity" bare
              axes height=130 legend
              fn 142.32/((x/@{a})^5*(exp(4.965*@{a}/x) - 1)) on=0.15..4 "Before"
              fn 142.32/((x/@{b})^5*(exp(4.965*@{b}/x) - 1)) on=0.15..4 "After" dashed
              point @{a},1
              point @{b},1
        choice:
          show: '@{sig(it, 3)}'
          right: {value: r^4}
          wrong:
            - value: r
              why: That is the ratio of the temperatures. Power goes as its fourth power.
            - value: r^-4
              why: That takes the shorter peak wavelength to be the cooler one.
            - value: r^2
              why: That squares the ratio of the temperatures, but the Stefan-Boltzmann law has a fourth power.
        verify: 'B(w, p) = 1 / (w^5 * (exp(4.965 * p / w) - 1)); near(answer, integrate(f(w) = B(w, b), 0.1, 80) / integrate(g(w) = B(w, a), 0.1, 80), 0.002)'
        steps:
          - title: Read where each curve peaks
            text: |
              The heights have been scaled, so only the positions carry information. The peak moves from @{a} μm to @{b} μm.
          - title: Turn the shift into a temperature ratio
            text: |
              Wien's law keeps $\lambda_\text{peak}T$ fixed, so a shorter peak means a hotter body.
              $$\frac{T_2}{T_1} = \frac{@{a}}{@{b}} \approx @{sig(r, 4)}$$
          - title: Scale the power
            text: |
              The area is unchanged, so the power follows $T^4$.
              $$\left(\frac{@{a}}{@{b}}\right)^4 \approx @{sig(r^4, 3)}$$
        takeaway: A modest shift of the peak toward the blue signals a large rise in total power.
      - id: infrared-from-hotter
        title: Which surface gives more infrared
        skill: 1
        prompt: |
          Two blackbodies of equal area are at 2900 K and 5800 K. A detector accepts only a narrow infrared band at 5 μm. How does their emission in that band compare?
        choice:
          right: The hotter one emits more, but under 16 times as much
          wrong:
            - text: The cooler one emits more, since its peak is nearer the band
              why: A peak compares wavelengths on one curve. The hotter curve is higher at every wavelength.
            - text: The hotter one emits more, by exactly 16 times
              why: The factor of 16 is for the total. It is larger at short wavelengths and smaller at long ones.
            - text: They emit equally, since the photons have equal energies
              why: Each photon in the band has the same energy, but the hotter body emits more of them.
        steps:
          - title: Compare the two curves at one wavelength
            text: |
              Heating a blackbody raises its spectrum everywhere. So the hotter one wins even in the infrared.
          - title: Ask where the extra power goes
            text: |
              Doubling $T$ multiplies the total by $2^4 = 16$. But the peak moves from 1 μm to 0.5 μm, so the long tail at 5 μm holds a smaller share of that total.
          - title: Confirm with the shape of the spectrum
            text: |
              At a fixed wavelength, Planck's law goes as $1/(e^{hc/\lambda kT} - 1)$. At 5 μm, the exponents are 0.992 and 0.496, so the ratio is
              $$\frac{e^{0.992} - 1}{e^{0.496} - 1} \approx 2.6$$
        takeaway: A hotter blackbody is brighter at every wavelength, but it gains most at the short ones.
      - id: radius-of-a-star
        title: A star's size from its light
        skill: 1
        kind: chain
        variants:
          - {L: 170, w: 675}
          - {L: 25, w: 290}
          - {L: 440, w: 740}
        let:
          r: 500 / w
          R: sqrt(L) / r^2
        prompt: |
          A star radiates @{L} times the Sun's total power. Its spectrum peaks at @{w} nm, and the Sun's peaks at 500 nm. Treat both as spherical blackbodies. What is the star's radius, in solar radii?
        number:
          answer: R
          significant: 3
          unit: solar radii
          slips:
            - value: R^2
              why: That is the ratio of the surface areas, which go as the radius squared.
            - value: sqrt(L) * r^2
              why: That makes temperature proportional to the peak wavelength. They are inversely proportional.
            - value: sqrt(L)
              why: That gives the star the same temperature as the Sun.
        verify: 'B(u, p) = 1 / (u^5 * (exp(4.965 * p / u) - 1)); near(answer^2 * integrate(f(u) = B(u, w / 500), 0.05, 60) / integrate(g(u) = B(u, 1), 0.05, 60), L, 0.002)'
        steps:
          - title: Compare the surface temperatures
            text: |
              By Wien's law, they are in the inverse ratio of the peaks.
              $$\frac{T}{T_\odot} = \frac{500}{@{w}} \approx @{sig(r, 4)}$$
          - title: Write the power as a ratio
            text: |
              A sphere radiates $4\pi R^2\sigma T^4$. Dividing by the Sun's power removes the constants.
              $$@{L} = \left(\frac{R}{R_\odot}\right)^2\left(\frac{T}{T_\odot}\right)^4$$
          - title: Solve for the radius
            text: |
              Take the square root, and divide by the temperature factor.
              $$\frac{R}{R_\odot} = \frac{\sqrt{@{L}}}{@{sig(r, 4)}^2} \approx @{sig(R, 3)}$$
        takeaway: Color gives the power from each square meter, so the total power then gives the size.
      - id: photons-to-stop-an-atom
        title: Stopping an atom with light
        skill: 2
        kind: chain
        variants:
          - {name: sodium, m: 3.82, v: 600, L: 589}
          - {name: rubidium, m: 14.4, v: 280, L: 780}
          - {name: lithium, m: 1.17, v: 1200, L: 671}
        let:
          p: 6.626e-34 / (L * 1e-9)
          P: m * 1e-26 * v
        prompt: |
          A @{name} atom of mass $@{sci(m * 1e-26, 3)}$ kg flies at @{v} m/s straight into a @{L} nm laser beam. It repeatedly absorbs a photon and emits one in a random direction. About how many thousand absorptions bring it to rest? Use $h = 6.626 \times 10^{-34}$ J s.
        number:
          answer: P / p / 1000
          significant: 3
          unit: thousand
          slips:
            - value: P / p / 2000
              why: That gives each photon twice its momentum, as at a mirror. Random emissions give no net push.
            - value: P / p / 500
              why: That lets each emission undo half of a kick. The emissions average to zero momentum.
        verify: 'kick = 1239.84 / L * 1.602e-19 / 2.998e8 / (m * 1e-26); near(ode(f(n, u) = -kick, 0, 2 * v, answer * 1000), v, 0.001)'
        steps:
          - title: Decide what one cycle does on average
            text: |
              Every absorption pushes against the atom's motion. The emissions point in all directions and cancel, so each cycle removes one photon's momentum.
          - title: Find the two momenta
            text: |
              In kg m/s, the photon has $h/\lambda$.
              $$\frac{6.626 \times 10^{-34}}{@{L} \times 10^{-9}} \approx @{sci(p, 4)}$$
              The atom starts with $mv \approx @{sci(P, 4)}$ kg m/s.
          - title: Count the kicks
            text: |
              $$\frac{@{sci(P, 4)}}{@{sci(p, 4)}} \approx @{sci(P / p, 3)}$$
              That is @{sig(P / p / 1000, 3)} thousand photons, each slowing the atom by only @{sig(100 * v * p / P, 2)} cm/s.
        takeaway: Light slows an atom by handing over momentum, one photon's worth for each absorption.
  - id: photoelectric-effect
    title: The Photoelectric Effect
    cards:
      - title: One photon frees one electron
        text: |
          An electron needs at least the **work function** $\phi$ to leave a metal. It takes all of one photon's energy, so the fastest electrons have
          $$K_\text{max} = \frac{hc}{\lambda} - \phi = eV_s$$
          The **stopping potential** $V_s$ is the size of the reverse voltage that just cuts off the current. Photons of 5 eV on a metal with $\phi = 2$ eV give $V_s = 3$ V.

          Brighter light of the same wavelength frees more electrons, but no faster ones. Photons with less energy than $\phi$ free none.
      - title: A straight line against frequency
        text: |
          Written with the frequency, the same law is a straight line.
          $$V_s = \frac{h}{e}f - \frac{\phi}{e}$$
          Every metal gives the same slope, since $h = 4.136 \times 10^{-15}$ eV s. The line meets the frequency axis at the **threshold** $f_0 = \phi/h$. Any one point on it gives the work function, as $hf - eV_s$.

          Here the threshold is $5 \times 10^{14}$ Hz, so $\phi$ is 2.07 eV.
        figures:
          - alt: The stopping potential rises in a straight line from zero at 5 times ten to the fourteenth hertz to about 2 volts at twice that frequency.
            plot: |
              x 0..10 "f (10^{14} Hz)" step=1
              y 0..3 "V_s (V)" step=1
              axes height=110
              line 5,0 10,2.068
    problems:
      - id: stopping-from-threshold
        title: A stopping potential from two wavelengths
        skill: 3
        variants:
          - {L0: 540, L: 365}
          - {L0: 288, L: 185}
          - {L0: 430, L: 254}
        let:
          V: 1240 / L - 1240 / L0
        prompt: |
          The longest wavelength that frees electrons from a metal is @{L0} nm. What is the stopping potential for @{L} nm light? Use $hc = 1240$ eV nm.
        number:
          answer: V
          decimals: 2
          unit: V
          slips:
            - value: 1240 / (L0 - L)
              why: That subtracts the wavelengths first. It is the energies that subtract.
            - value: 1240 / L
              why: That gives the electron the whole photon energy, with nothing spent on escaping.
        verify: near(1240 / (1240 / L - answer), L0)
        steps:
          - title: Get the work function from the threshold
            text: |
              At the longest wavelength, a photon has just enough energy to free an electron.
              $$\phi = \frac{1240}{@{L0}} \approx @{fix(1240 / L0, 3)}\ \text{eV}$$
          - title: Find the energy of the new photons
            text: |
              Their wavelength is shorter, so they have energy to spare.
              $$E = \frac{1240}{@{L}} \approx @{fix(1240 / L, 3)}\ \text{eV}$$
          - title: Find the voltage that removes the surplus
            text: |
              $$@{fix(1240 / L, 3)} - @{fix(1240 / L0, 3)} \approx @{fix(V, 2)}\ \text{eV}$$
              An electron loses 1 eV for each volt that it climbs, so $V_s \approx @{fix(V, 2)}$ V.
        takeaway: Convert each wavelength to an energy before subtracting.
      - id: work-function-from-line
        title: A line that stops short of the axis
        skill: 4
        variants:
          - {F: 8, V: 1}
          - {F: 12, V: 2}
          - {F: 14, V: 1.5}
        let:
          E: 0.4136 * F
        prompt: |
          The plot shows a metal's stopping potential against the frequency of the light. The marked point lies on the grid. What is the work function? Use $h = 4.136 \times 10^{-15}$ eV s.
        figures:
          - alt: A rising straight line passes through a marked point at @{F} times ten to the fourteenth hertz and @{V} volts.
            plot: |
              x 0..16 "f (10^{14} Hz)" step=2
              y 0..3 "V_s (V)" step=0.5
              line @{F - 1},@{V - 0.4136} @{F + 2},@{V + 0.8272}
              point @{F},@{V}
        number:
          answer: E - V
          decimals: 2
          unit: eV
          slips:
            - value: E
              why: That treats the marked frequency as the threshold, but electrons still have energy left there.
            - value: E + V
              why: That adds the kinetic energy. The photon pays for both the escape and the motion.
        verify: 'f0 = answer / 0.4136; near(ode(f(u, y) = 0.4136, f0, 0, F), V)'
        steps:
          - title: Read the electron's energy at the marked point
            text: |
              The stopping potential is @{V} V, so the fastest electrons leave with @{V} eV.
          - title: Find the photon's energy there
            text: |
              The frequency is $@{F} \times 10^{14}$ Hz, and each $10^{14}$ Hz is worth 0.4136 eV.
              $$hf = 0.4136 \times @{F} \approx @{fix(E, 3)}\ \text{eV}$$
          - title: See how much went into escaping
            text: |
              The work function is the part that the electron no longer has.
              $$\phi = @{fix(E, 3)} - @{V} \approx @{fix(E - V, 2)}\ \text{eV}$$
        takeaway: The slope of a photoelectric line is always the same, so one point is enough to give the work function.
      - id: four-changes-to-a-cell
        title: Four changes to a photocell
        skill: 3
        prompt: |
          Light with 4 eV photons falls on a metal with a work function of 3 eV. Each change is made on its own. Match it to its effect on the stopping potential.
        match:
          - left: Double the intensity
            right: It does not change
            why: There are more photons, but each still leaves an electron with at most 1 eV.
          - left: Double the frequency
            right: It becomes 5 times as large
            why: Photons of 8 eV leave 5 eV after the same 3 eV is paid.
          - left: Double the wavelength
            right: There is no current to stop
            why: Photons of 2 eV are below the work function.
          - left: Lower $\phi$ by a third
            right: It becomes twice as large
            why: Paying 2 eV out of 4 eV leaves 2 eV.
        steps:
          - title: Find the starting value
            text: |
              The fastest electrons have $4 - 3 = 1$ eV, so the stopping potential is 1 V.
          - title: Change the energy of each photon
            text: |
              Doubling the frequency gives $8 - 3 = 5$ eV. Doubling the wavelength halves the photon's energy to 2 eV, which cannot free an electron.
          - title: Treat the changes that leave each photon alone
            text: |
              A work function of 2 eV gives $4 - 2 = 2$ eV. Intensity does not appear in the energy balance at all.
        takeaway: The stopping potential follows a difference of two energies, so it is not proportional to the frequency.
      - id: threshold-from-current-curve
        title: A threshold from a current curve
        skill: 4
        kind: chain
        variants:
          - {L: 310, V: 1.5}
          - {L: 200, V: 2}
          - {L: 254, V: 2.5}
        let:
          W: 1240 / L - V
        prompt: |
          A photocell is lit with @{L} nm light. The plot shows its current against the collector's voltage. Both electrodes have the same work function. What is the longest wavelength that could free electrons in this cell? Use $hc = 1240$ eV nm.
        figures:
          - alt: The current is zero below −@{V} volts, where a dot marks its start. It then rises and levels off at 4 nanoamperes.
            plot: |
              x -3..1 "Voltage (V)" step=0.5
              y 0..5 "I (nA)" step=1
              axes height=130
              fn 4*sin(pi/2*(x + @{V})/(@{V} + 0.3)) on=-@{V}..0.3 blue
              line 0.3,4 1,4 blue
              line -3,0 -@{V},0 blue
              point -@{V},0
        number:
          answer: 1240 / W
          significant: 3
          unit: nm
          slips:
            - value: 1240 / V
              why: That takes the electrons' kinetic energy as the work function.
            - value: 1240 / (1240 / L + V)
              why: That makes the kinetic energy negative. The minus sign on the axis only shows that the voltage opposes the electrons.
        verify: near(1240 * (answer - L) / (answer * L), V)
        steps:
          - title: Pick out the feature that measures energy
            text: |
              The level part only counts electrons. The current ends at $-@{V}$ V, so the fastest ones have @{V} eV.
          - title: Find the work function
            text: |
              Subtract that from the energy of one photon.
              $$\phi = \frac{1240}{@{L}} - @{V} \approx @{fix(W, 3)}\ \text{eV}$$
          - title: Find the photon that only just pays it
            text: |
              Any longer wavelength would carry too little energy.
              $$\lambda_0 = \frac{1240}{@{fix(W, 3)}} \approx @{sig(1240 / W, 3)}\ \text{nm}$$
        takeaway: On a photocell's current curve, the cutoff voltage gives the energy and the plateau gives the number of electrons.
      - id: work-function-from-speeds
        title: Two colors and a ratio of speeds
        skill: 4
        kind: chain
        variants:
          - {A: 450, B: 300, r: 2}
          - {A: 400, B: 250, r: 3}
          - {A: 260, B: 200, r: 2}
        let:
          E1: 1240 / A
          E2: 1240 / B
          W: (r^2 * E1 - E2) / (r^2 - 1)
        prompt: |
          When the light on a metal is changed from @{A} nm to @{B} nm, the **speed** of the fastest photoelectrons is multiplied by @{r}. What is the work function? Use $hc = 1240$ eV nm.
        number:
          answer: W
          decimals: 2
          unit: eV
          slips:
            - value: (r * E1 - E2) / (r - 1)
              why: That multiplies the kinetic energy by @{r}. It goes as the square of the speed.
            - value: E1 - W
              why: That is the kinetic energy with the @{A} nm light.
        verify: near(sqrt(2 * (1240 / B - answer) / 511000), r * sqrt(2 * (1240 / A - answer) / 511000))
        steps:
          - title: Find both photon energies
            text: |
              Dividing 1240 eV nm by each wavelength gives @{fix(E1, 3)} eV and @{fix(E2, 3)} eV.
          - title: Turn the speed ratio into an energy balance
            text: |
              These electrons are slow, so $K$ goes as $v^2$ and is multiplied by @{r^2}. The work function is the same both times.
              $$@{fix(E2, 3)} - \phi = @{r^2}(@{fix(E1, 3)} - \phi)$$
          - title: Solve for the work function
            text: |
              Gathering its terms leaves $@{r^2 - 1}\phi$ on one side.
              $$\frac{@{r^2} \times @{fix(E1, 3)} - @{fix(E2, 3)}}{@{r^2 - 1}} \approx @{fix(W, 2)}\ \text{eV}$$
        takeaway: Two measurements on one metal share a work function, so even a ratio between them can reveal it.
  - id: x-rays
    title: Making and Scattering X-Rays
    cards:
      - title: An X-ray spectrum has a sharp edge
        text: |
          In an X-ray tube, electrons fall through a voltage $V$ and radiate as they stop in a metal target. Most share their energy among many collisions, but none can give one photon more than $eV$.
          $$\lambda_\text{min} = \frac{hc}{eV}$$
          With $hc = 1240$ keV pm, a 20 kV tube has its edge at 62 pm. The edge depends only on the voltage. Any sharp **characteristic lines** come from the target's atoms, and the current sets only the brightness.
      - title: A photon bounces like a particle
        text: |
          In **Compton scattering**, a photon hits a free electron at rest and turns through an angle $\theta$. Conserving energy and momentum gives
          $$\lambda' - \lambda = \lambda_C(1 - \cos\theta)$$
          Here $\lambda_C = h/(mc)$, which is 2.426 pm. The shift does not depend on the original wavelength. At $90^\circ$, a 10 pm photon leaves at 12.426 pm.

          The electron takes the energy that the photon loses, and recoils so that both components of momentum balance.
        figures:
          - alt: A photon arrives from the left and leaves upward at an angle theta. The electron recoils forward and downward.
            diagram: |
              height 140
              arrow -4,0 -0.2,0 "λ" blue mid above
              line 0,0 4,0 dashed gray
              arrow 0,0 3.2<50 "λ′" orange
              arrow 0,0 2.8<-40 "Electron" green
              angle 3,0 0,0 3<50 "θ"
              point 0,0
    problems:
      - id: voltage-from-spectrum
        title: A tube's voltage from its spectrum
        skill: 6
        variants:
          - {L: 30}
          - {L: 40}
          - {L: 20}
        prompt: |
          The plot shows the spectrum of an X-ray tube, with a sharp line at 71 pm. What is the tube's accelerating voltage? Use $hc = 1240$ keV pm.
        figures:
          - alt: A broad hump starts from zero at @{L} picometers and peaks at @{1.5 * L}. A narrow spike stands on it at 71 picometers.
            plot: |
              x 0..100 "λ (pm)" step=10
              y 0..2.4 "Intensity" bare
              axes height=130
              fn 6.75*(x/@{L} - 1)/(x/@{L})^3 + 1.2*exp(-((x - 71)/1.1)^2) on=@{L}..100
        number:
          answer: 1240 / L
          significant: 3
          unit: kV
          slips:
            - value: 1240 / 71
              why: That uses the sharp line, whose wavelength is set by the target's atoms.
            - value: 1240 / (1.5 * L)
              why: That uses the top of the hump, where a photon has only part of an electron's energy.
        verify: near(6.626e-34 * 2.998e8 / (1.602e-19 * answer * 1000) * 1e12, L, 0.001)
        steps:
          - title: Find the photons that took a whole electron's energy
            text: |
              They are the most energetic ones, at the short-wavelength edge. The spectrum starts at @{L} pm.
          - title: Work out their energy
            text: |
              With the wavelength in picometers, the energy comes out in keV.
              $$E = \frac{1240}{@{L}} \approx @{sig(1240 / L, 3)}\ \text{keV}$$
          - title: Relate that to the voltage
            text: |
              An electron gains 1 keV for each kilovolt, so the tube runs at @{sig(1240 / L, 3)} kV.
        takeaway: The short-wavelength edge of an X-ray spectrum measures the tube's voltage.
      - id: angle-from-shift
        title: Where the detector stands
        skill: 5
        variants:
          - {A: 71.1, B: 72.0}
          - {A: 56.0, B: 59.5}
          - {A: 20.9, B: 25.1}
        let:
          d: round(B - A, 6)
          C: 1 - d / 2.426
        prompt: |
          X-rays of @{A} pm scatter from free electrons at rest. A detector receives them at @{B} pm. Through what angle were they scattered? The electron's Compton wavelength is 2.426 pm.
        number:
          answer: acosd(C)
          decimals: 1
          unit: degrees
          slips:
            - value: 180 - acosd(C)
              why: That reverses the sign of the cosine. The angle is measured from the photon's original direction.
            - value: acosd(1 - d / 4.852)
              why: That divides by the largest possible shift, which is twice the Compton wavelength.
        verify: 'p = 2.426 / A; q = 2.426 / B; near(sqrt(1 + (p - q * cosd(answer))^2 + (q * sind(answer))^2) - 1, p - q)'
        steps:
          - title: Find the change in wavelength
            text: |
              Only the shift depends on the angle.
              $$\Delta\lambda = @{B} - @{A} = @{d}\ \text{pm}$$
          - title: Isolate the cosine
            text: |
              Rearrange $\Delta\lambda = \lambda_C(1 - \cos\theta)$.
              $$\cos\theta = 1 - \frac{@{d}}{2.426} \approx @{fix(C, 4)}$$
          - title: Find the angle and check its side
            text: |
              This gives $\theta \approx @{fix(acosd(C), 1)}^\circ$. The shift is @{C > 0 ? "less" : "more"} than one Compton wavelength, so the photon should turn by @{C > 0 ? "less" : "more"} than a right angle.
        takeaway: The Compton shift grows from zero straight ahead to two Compton wavelengths straight back.
      - id: edge-shift
        title: A voltage from a moving edge
        skill: 6
        kind: chain
        variants:
          - {k: 1.5, d: 16}
          - {k: 1.25, d: 8}
          - {k: 3, d: 40}
        let:
          L: d * k / (k - 1)
        prompt: |
          An X-ray tube's voltage is multiplied by @{k}, and its copper target is replaced with tungsten. Its shortest wavelength changes by @{d} pm. What was the **original** voltage? Use $hc = 1240$ keV pm.
        choice:
          show: '@{sig(it, 3)} kV'
          right: {value: 1240 / L}
          wrong:
            - value: 1240 / d
              why: That treats the change in wavelength as if it were the edge itself.
            - value: 1240 * k / L
              why: That is the voltage after the change.
            - value: 1240 / (L + d)
              why: That takes @{L} pm as the new edge and adds the shift, but it is already the original edge.
        verify: near(1240 / answer - 1240 / (k * answer), d)
        steps:
          - title: Decide which change moves the edge
            text: |
              The target sets only the characteristic lines. The edge goes as $1/V$, so it moves from $\lambda$ to $\lambda/@{k}$.
          - title: Use the shift to find the original edge
            text: |
              We need $\lambda - \lambda/@{k} = @{d}$ pm. Multiplying by @{k} and solving gives
              $$\lambda = \frac{@{k} \times @{d}}{@{k} - 1} = @{L}\ \text{pm}$$
          - title: Convert that edge to a voltage
            text: |
              A photon there has all of one electron's energy.
              $$eV = \frac{1240}{@{L}} \approx @{sig(1240 / L, 3)}\ \text{keV}$$
              So the tube ran at @{sig(1240 / L, 3)} kV.
        takeaway: The shortest wavelength is inversely proportional to the voltage, whatever the target is made of.
      - id: largest-recoil-energy
        title: The hardest kick from a gamma ray
        skill: 5
        kind: chain
        variants:
          - {E: 662}
          - {E: 140}
          - {E: 364}
        let:
          L: 1240 / E
          Ep: 1240 / (L + 4.852)
        prompt: |
          Gamma rays of @{E} keV scatter from free electrons at rest. What is the greatest kinetic energy that one scattering can give an electron? Use $hc = 1240$ keV pm and $\lambda_C = 2.426$ pm.
        number:
          answer: E - Ep
          significant: 3
          unit: keV
          slips:
            - value: E
              why: A free electron cannot take all of a photon's energy and also conserve momentum.
            - value: Ep
              why: That is the energy that the photon keeps.
            - value: E - 1240 / (L + 2.426)
              why: That is for scattering at a right angle. The shift is twice as large straight back.
        verify: near(sqrt((answer + 511.13)^2 - 511.13^2), E + (E - answer), 0.0002)
        steps:
          - title: Choose the angle that costs the photon most
            text: |
              The shift is greatest at $180^\circ$, where $1 - \cos\theta$ is 2. There it is $2 \times 2.426 = 4.852$ pm.
          - title: Follow the photon's wavelength
            text: |
              The shift adds to the wavelength, so convert the energy first.
              $$\lambda' = \frac{1240}{@{E}} + 4.852 \approx @{fix(L + 4.852, 3)}\ \text{pm}$$
          - title: Give the lost energy to the electron
            text: |
              The photon leaves with $hc/\lambda'$, and the rest is kinetic energy.
              $$K = @{E} - \frac{1240}{@{fix(L + 4.852, 3)}} \approx @{sig(E - Ep, 3)}\ \text{keV}$$
        takeaway: An electron gains most when the photon bounces straight back, but the photon always keeps some energy.
      - id: recoil-direction
        title: Which way the electron goes
        skill: 5
        kind: chain
        variants:
          - {L: 3}
          - {L: 1.5}
          - {L: 8}
        let:
          M: L + 2.426
        prompt: |
          A photon with a wavelength of @{L} pm scatters through $90^\circ$ from a free electron at rest. At what angle $\alpha$ to the photon's original direction does the electron recoil? Use $\lambda_C = 2.426$ pm. The sketch is not to scale.
        figures:
          - alt: A photon arrives from the left and leaves straight up. The electron moves forward and down, at an angle alpha below the original direction.
            diagram: |
              height 150
              arrow -4,0 -0.2,0 "@{L} pm" blue mid above
              line 0,0 4,0 dashed gray
              arrow 0,0 0,2.4 "Photon" orange
              arrow 0,0 3.4<-33 "Electron" green
              angle 3<-33 0,0 3,0 "α"
              point 0,0
        number:
          answer: atand(L / M)
          decimals: 1
          unit: degrees
          slips:
            - value: '45'
              why: That gives the photon the same momentum before and after, but it loses some as its wavelength grows.
            - value: atand(M / L)
              why: That makes momentum proportional to wavelength. It is inversely proportional.
        verify: 'p = 2.426 / L; pe = p / cosd(answer); near(p + 1, pe * sind(answer) + sqrt(1 + pe^2))'
        steps:
          - title: Find the scattered wavelength
            text: |
              At a right angle the cosine is zero, so the shift is one Compton wavelength.
              $$\lambda' = @{L} + 2.426 = @{M}\ \text{pm}$$
          - title: Balance each component of momentum
            text: |
              The photon no longer moves forward, so the electron has all of $h/\lambda$ in that direction. Sideways, it must cancel the photon's new $h/\lambda'$.
          - title: Take the ratio of the components
            text: |
              Planck's constant cancels.
              $$\tan\alpha = \frac{h/\lambda'}{h/\lambda} = \frac{@{L}}{@{M}} \approx @{fix(L / M, 4)}$$
              So $\alpha \approx @{fix(atand(L / M), 1)}^\circ$.
        takeaway: The electron's momentum is the vector difference between the photon's momenta before and after.
