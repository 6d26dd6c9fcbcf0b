skills:
  - Compare kinds of light by wavelength and photon energy
  - Take a temperature from the peak of a spectrum
  - Read a gas's makeup from its spectral lines
  - Turn a Doppler shift into a velocity
  - Compare telescopes by light gathered and detail seen
  - Decide where an observatory must be built
lessons:
  - id: the-spectrum
    title: Light and Temperature
    cards:
      - title: One family of waves
        text: |
          From long wavelength to short, light runs through radio, microwave, infrared, visible, ultraviolet, X-rays and gamma rays. Visible light spans about 700 nm (red) to 400 nm (violet). A nanometer (nm) is $10^{-9}$ m, and a micrometer (µm) is 1000 nm.

          Light arrives in packets called **photons**. A photon's energy is inversely proportional to its wavelength, so one at 300 nm carries twice the energy of one at 600 nm. In a vacuum, all travel at the same speed.
      - title: Hotter means bluer
        text: |
          A dense, warm object glows over a broad range of wavelengths. **Wien's law** gives the wavelength at which the glow peaks, in nanometers, from the temperature $T$ in kelvins.
          $$\lambda_\text{peak} = \frac{2.9 \times 10^6}{T}$$
          The Sun, at 5800 K, peaks at 500 nm. The position of the peak depends only on temperature. How bright the object looks also depends on its size and distance.
        figures:
          - alt: Two glow curves for objects of equal size. The one at 5800 K peaks at 500 nm. The one at 4500 K is lower and peaks near 640 nm.
            plot: |
              x 0..1500 "Wavelength (nm)" step=250
              y 0..1.2 "Brightness" bare
              axes height=130
              fn 142.3*(500/x)^5/(exp(4.965*500/x) - 1) on=100..1500 "5800 K"
              fn 142.3*(500/x)^5/(exp(4.965*644/x) - 1) on=100..1500 "4500 K" at=620 below
    problems:
      - id: rank-photons
        title: Five views of one nebula
        skill: 1
        kind: recall
        prompt: |
          The Crab Nebula has been imaged in all of these kinds of light. Order them by the energy of one photon, lowest first.
        order:
          - text: Radio waves
            why: They have the longest wavelengths, and so the weakest photons.
          - text: Infrared
            why: Its waves are shorter than radio waves, but longer than any that we see.
          - text: Red light
            why: Red is the long-wavelength end of the visible band.
          - text: Blue light
            why: Blue waves are about two thirds as long as red ones.
          - text: X-rays
            why: Their waves are hundreds of times shorter than visible ones.
        steps:
          - title: Connect energy with wavelength
            text: |
              A shorter wave has a more energetic photon, so the list must run from the longest wavelength to the shortest.
          - title: Place the invisible bands around the visible one
            text: |
              Radio waves and then infrared lie on the long side of visible light. X-rays lie far out on the short side.
          - title: Order the two colors
            text: |
              Red, near 680 nm, is longer than blue, near 450 nm. Red may look warmer, but its photons carry less energy.
        takeaway: Photon energy rises as wavelength falls, from radio waves to gamma rays.
      - id: temperature-from-peak
        title: A star's temperature from its spectrum
        skill: 2
        variants:
          - {L: 400}
          - {L: 800}
          - {L: 1000}
        prompt: |
          The graph shows a star's smoothed spectrum, with its peak marked. What is the star's surface temperature? Wien's constant is $2.9 \times 10^6$ nm·K.
        figures:
          - alt: The spectrum rises to a peak at @{L} nm and falls slowly toward longer wavelengths.
            plot: |
              x 0..1400 "Wavelength (nm)" step=200
              y 0..1.2 "Brightness" bare
              axes height=130
              fn 142.3*(@{L}/x)^5/(exp(4.965*@{L}/x) - 1) on=80..1400
              point @{L},1
        number:
          answer: 2.9e6 / L
          significant: 3
          unit: K
          slips:
            - value: 5800 * L / 500
              why: That scales the Sun's temperature in proportion to the wavelength. A longer peak means a cooler star.
        verify: near(argmax(f(w) = (1000 / w)^5 / (exp(1.4388e7 / (w * answer)) - 1), 100, 2000), L, 0.003)
        steps:
          - title: Read where the curve is highest
            text: |
              Only the peak's position matters, and it lies at @{L} nm.
          - title: Solve Wien's law for the temperature
            text: |
              The peak wavelength times the temperature equals the constant, so divide.
              $$T = \frac{2.9 \times 10^6}{@{L}} = @{2.9e6 / L}\ \text{K}$$
          - title: Check against the Sun
            text: |
              The Sun peaks at 500 nm and is at 5800 K. This star peaks at a @{L < 500 ? "shorter wavelength, so it should be hotter" : "longer wavelength, so it should be cooler"}, and it is.
        takeaway: Temperature is inversely proportional to the wavelength of the peak.
      - id: photons-to-match
        title: Many weak photons against one strong one
        skill: 1
        variants:
          - {u: 120, r: 2.4}
          - {u: 200, r: 10}
          - {u: 150, r: 4.5}
        prompt: |
          A dust grain absorbs one ultraviolet photon of wavelength @{u} nm. Suppose that it gives off all of that energy as infrared photons of wavelength @{r} µm. How many does it emit?
        number:
          answer: 1000 * r / u
          slips:
            - value: u / (1000 * r)
              why: That gives the longer wave more energy. Each infrared photon is the weaker, so it takes many.
            - value: '1'
              why: Energy is conserved, but the number of photons need not be.
        verify: near(answer * 1.24 / r, 1240 / u)
        steps:
          - title: Put the wavelengths in one unit
            text: |
              A micrometer is 1000 nm, so the infrared wavelength is @{1000 * r} nm.
          - title: Compare the photon energies
            text: |
              The infrared wave is $@{1000 * r}/@{u} = @{1000 * r / u}$ times as long, so each of its photons has $1/@{1000 * r / u}$ of the energy.
          - title: Balance the energy
            text: |
              It takes @{1000 * r / u} of them to carry away what the one ultraviolet photon brought.
        takeaway: Multiplying the wavelength by some factor divides the photon energy by the same factor.
      - id: band-for-each-object
        title: Where four objects shine most
        skill: 2
        kind: chain
        prompt: |
          Match each object to the band in which its thermal glow peaks. Wien's constant is $2.9 \times 10^6$ nm·K. Take ultraviolet as 10 to 400 nm, and visible light as 400 to 700 nm.
        match:
          - left: A planet at 290 K
            right: Infrared
            why: It peaks at 10,000 nm, far beyond red light.
          - left: A star at 5000 K
            right: Visible
            why: It peaks at 580 nm.
          - left: A white dwarf at 29,000 K
            right: Ultraviolet
            why: It peaks at 100 nm, although it looks blue-white to the eye.
          - left: A neutron star at 1 million K
            right: X-rays
            why: It peaks at 2.9 nm, shorter than ultraviolet.
        steps:
          - title: Turn each temperature into a wavelength
            text: |
              Divide Wien's constant by the temperature.

              | Temperature | Peak |
              |---|---|
              | 290 K | 10,000 nm |
              | 5000 K | 580 nm |
              | 29,000 K | 100 nm |
              | 1 million K | 2.9 nm |
          - title: Place the peaks that fall in the given ranges
            text: |
              The star's 580 nm is visible, and the white dwarf's 100 nm is ultraviolet.
          - title: Name the bands on either side
            text: |
              Infrared lies on the long side of visible light, which suits the planet. X-rays lie on the short side of ultraviolet, which suits the neutron star.
        takeaway: Each band of the spectrum picks out objects in its own range of temperature.
      - id: pulsing-star-peak
        title: A pulsating star cools
        skill: 2
        kind: chain
        variants:
          - {L: 440, dT: 1200}
          - {L: 400, dT: 1100}
          - {L: 480, dT: 900}
        let:
          T: 2.9e6 / L
        prompt: |
          At its hottest, a pulsating star's spectrum peaks at @{L} nm. Its surface then cools by @{dT} K. Where does the spectrum peak now? Wien's constant is $2.9 \times 10^6$ nm·K.
        choice:
          show: '@{fix(it, 0)} nm'
          right: {value: 2.9e6 / (T - dT)}
          wrong:
            - value: 2.9e6 / dT
              why: That uses the drop in temperature as the new temperature.
            - value: L * (T - dT) / T
              why: That shrinks the wavelength along with the temperature. Cooling moves the peak toward the red.
            - value: L
              why: Cooling does not only dim the surface. It also changes its color.
        verify: near(1 / L - 1 / answer, dT / 2.9e6)
        steps:
          - title: Find the starting temperature
            text: |
              Wien's law works on whole temperatures, not on changes, so we need this first.
              $$\frac{2.9 \times 10^6}{@{L}} \approx @{fix(T, 0)}\ \text{K}$$
          - title: Apply the cooling
            text: |
              The surface falls to $@{fix(T, 0)} - @{dT} = @{fix(T - dT, 0)}$ K.
          - title: Convert back to a wavelength
            text: |
              A cooler star should peak at a longer wavelength than @{L} nm.
              $$\frac{2.9 \times 10^6}{@{fix(T - dT, 0)}} \approx @{fix(2.9e6 / (T - dT), 0)}\ \text{nm}$$
        takeaway: Apply a temperature change to the temperature itself, and only then convert to a wavelength.
  - id: spectral-lines
    title: Reading Spectral Lines
    cards:
      - title: Every element has a pattern
        text: |
          An atom absorbs and emits only certain wavelengths, its **spectral lines**. To identify an element, look for its whole pattern, since one line may match by chance.

          A hot, dense source gives a **continuous** spectrum. A thin, energized gas seen against a dark sky gives bright **emission lines**. A cooler gas in front of a continuous source removes those same wavelengths, leaving dark **absorption lines**.
      - title: Motion shifts the lines
        text: |
          A receding source has its wavelengths stretched, a **redshift**. An approaching one has them shortened, a **blueshift**. Every line changes by the same fraction of its rest wavelength $\lambda_0$. At speeds far below that of light, $c$,
          $$v = c \times \frac{\lambda - \lambda_0}{\lambda_0}$$
          With $c = 300{,}000$ km/s, a line moved from 600.0 to 600.1 nm means +50 km/s. This **radial velocity** is only the motion along our line of sight, and it is positive for recession.
    problems:
      - id: three-sight-lines
        title: Three views of a source and a cloud
        skill: 3
        prompt: |
          A hot, dense source with no lines of its own shines on a thin, cooler cloud of gas. Each observer receives only the light shown by their arrow. Match each observer to the spectrum seen.
        figures:
          - alt: Light reaches P from the source through the cloud. Light reaches Q from the cloud alone, off to one side. Light reaches R straight from the source.
            diagram: |
              height 140
              circle 0,0 0.6 orange fill
              text 0,0.7 "Source" above
              ellipse 4.5,0 1.2 0.7 blue fill
              text 4.5,0.7 "Cloud" above
              arrow 0.7,0 8.5,0 orange
              text 8.5,0 "P" right
              arrow 4.5,-0.8 4.5,-2.8 blue
              text 4.5,-2.8 "Q" below
              arrow 0,-0.7 0,-2.8 orange
              text 0,-2.8 "R" below
        match:
          - left: Observer P
            right: A rainbow with dark lines
            why: The cloud's atoms take their own wavelengths out of the beam.
          - left: Observer Q
            right: Bright lines on darkness
            why: The atoms send out the absorbed energy in all directions, at their own wavelengths.
          - left: Observer R
            right: An unbroken rainbow
            why: No gas lies between this observer and the dense source.
        steps:
          - title: Start with the light that misses the cloud
            text: |
              A hot, dense source emits every wavelength, and all of them reach R.
          - title: Follow the beam through the gas
            text: |
              Atoms absorb only the wavelengths that fit their energy steps, so P finds narrow gaps there.
          - title: Ask where the absorbed energy goes
            text: |
              The atoms emit it again in random directions. Observer Q has no bright source behind the cloud, and sees only those lines.
        takeaway: The same gas gives dark lines against a hotter source and bright lines against a dark sky.
      - id: radial-velocity
        title: A star's speed from one line
        skill: 4
        variants:
          - {L0: 656.28, L: 656.12}
          - {L0: 486.13, L: 486.27}
          - {L0: 434.05, L: 433.87}
        let:
          dL: round(L - L0, 4)
          v: 300000 * dL / L0
        prompt: |
          A hydrogen line is at @{L0} nm in the laboratory and at @{L} nm in a star's spectrum. What is the star's radial velocity? Take recession as positive, and use $c = 300{,}000$ km/s.
        number:
          answer: v
          decimals: 0
          unit: km/s
          slips:
            - value: -v
              why: That has the direction backward. A longer wavelength means recession, and a shorter one means approach.
            - value: 300000 * dL
              why: That multiplies by the shift itself. It must first be made a fraction of the rest wavelength.
        verify: near(L0 * sqrt((300000 + answer) / (300000 - answer)), L)
        steps:
          - title: Find the shift, with its sign
            text: |
              Take the observed wavelength minus the laboratory one.
              $$@{L} - @{L0} = @{dL}\ \text{nm}$$
          - title: Scale the speed of light by the fractional shift
            text: |
              The star's velocity is the same fraction of $c$ as the shift is of the wavelength.
              $$300{,}000 \times \frac{@{dL}}{@{L0}} \approx @{fix(v, 0)}\ \text{km/s}$$
          - title: Interpret the sign
            text: |
              @{dL < 0 ? "The line is blueshifted, so the star is approaching." : "The line is redshifted, so the star is receding."} Any motion across the sky does not show in this measurement.
        takeaway: The fractional shift of a line is the radial velocity as a fraction of the speed of light.
      - id: match-the-lines
        title: The gases in a cloud
        skill: 3
        prompt: |
          The top strip shows the lines of a gas cloud at rest. Below it, on the same wavelength scale, are the lines that four gases would give under the cloud's conditions. Which gases does the spectrum reveal?
        figures:
          - alt: On a scale from 0 to 10, the cloud has lines at 1, 2, 4, 6, 7 and 9. Gas W has lines at 1, 4 and 9. Gas X has 2, 5 and 7. Gas Y has 2, 6 and 7. Gas Z has 3, 6 and 9.
            diagram: |
              rect 0,6 10,7 gray thin
              rect 0,4.2 10,5.2 gray thin
              rect 0,2.8 10,3.8 gray thin
              rect 0,1.4 10,2.4 gray thin
              rect 0,0 10,1 gray thin
              text 0,6.5 "Cloud" left
              text 0,4.7 "W" left
              text 0,3.3 "X" left
              text 0,1.9 "Y" left
              text 0,0.5 "Z" left
              line 1,6 1,7 orange thick
              line 2,6 2,7 orange thick
              line 4,6 4,7 orange thick
              line 6,6 6,7 orange thick
              line 7,6 7,7 orange thick
              line 9,6 9,7 orange thick
              line 1,4.2 1,5.2 blue thick
              line 4,4.2 4,5.2 blue thick
              line 9,4.2 9,5.2 blue thick
              line 2,2.8 2,3.8 blue thick
              line 5,2.8 5,3.8 blue thick
              line 7,2.8 7,3.8 blue thick
              line 2,1.4 2,2.4 blue thick
              line 6,1.4 6,2.4 blue thick
              line 7,1.4 7,2.4 blue thick
              line 3,0 3,1 blue thick
              line 6,0 6,1 blue thick
              line 9,0 9,1 blue thick
        choice:
          right: W and Y
          wrong:
            - text: W and X
              why: Two lines of X match, but its middle line is missing from the cloud.
            - text: Y and Z
              why: The leftmost line of Z is missing from the cloud, and this pair leaves two of the cloud's lines unexplained.
            - text: W, X, Y and Z
              why: Each gas shares some line with the cloud, but a gas that is present must show all its lines.
        steps:
          - title: Test each gas for a line that the cloud lacks
            text: |
              The middle line of X and the leftmost line of Z have nothing above them in the cloud's strip. That rules out both.
          - title: Confirm the remaining patterns
            text: |
              All three lines of W appear in the cloud, and so do all three of Y.
          - title: Check that nothing is left over
            text: |
              Those are six different lines, and the cloud has just six. So W and Y explain the whole spectrum.
        takeaway: Identify an element by its complete pattern of lines, not by a single match.
      - id: identify-shifted-line
        title: An unknown line in a moving galaxy
        skill: 3
        kind: chain
        variants:
          - {H: 675.9, U: 515.7, key: oxy, name: oxygen}
          - {H: 676.0, U: 500.7, key: hyd, name: hydrogen}
          - {H: 680.8, U: 486.1, key: hel, name: helium}
        let:
          k: H / 656.3
        prompt: |
          In a galaxy's spectrum, the hydrogen line with a rest wavelength of 656.3 nm appears at @{H} nm. Another line appears at @{U} nm. Which of these lines, listed by rest wavelength, is it?
        choice:
          pick: key
          options:
            - id: hel
              text: Helium, 468.6 nm
              why: In this galaxy, that helium line would appear at @{fix(468.6 * k, 1)} nm.
            - id: hyd
              text: Hydrogen, 486.1 nm
              why: This hydrogen line is stretched like the other, so it would appear at @{fix(486.1 * k, 1)} nm.
            - id: oxy
              text: Oxygen, 500.7 nm
              why: The galaxy's motion would carry that oxygen line to @{fix(500.7 * k, 1)} nm.
            - id: mag
              text: Magnesium, 517.3 nm
              why: The galaxy is receding, so the rest wavelength must be shorter than the observed @{U} nm.
        verify: 'rest = answer == "hel" ? 468.6 : answer == "hyd" ? 486.1 : answer == "oxy" ? 500.7 : 517.3; abs((U - rest) / rest - (H - 656.3) / 656.3) < 0.001'
        steps:
          - title: Measure the stretch from the known line
            text: |
              The galaxy's motion multiplies all its wavelengths by one factor.
              $$\frac{@{H}}{656.3} \approx @{fix(k, 4)}$$
          - title: Undo it for the unknown line
            text: |
              Dividing gives the wavelength that the atoms emitted.
              $$\frac{@{U}}{@{fix(k, 4)}} \approx @{fix(U / k, 1)}\ \text{nm}$$
          - title: Look up the rest wavelength
            text: |
              That matches the @{name} line. Using the observed @{U} nm would have pointed to the wrong element.
        takeaway: Remove the Doppler shift before matching a line to an element.
      - id: orbit-from-wobble
        title: A line that swings back and forth
        skill: 4
        kind: chain
        variants:
          - {hi: 0.10, lo: -0.02}
          - {hi: 0.04, lo: -0.12}
          - {hi: 0.14, lo: 0.06}
        let:
          amp: round((hi - lo) / 2, 4)
          mid: round((hi + lo) / 2, 4)
        prompt: |
          A star and its unseen companion follow circular orbits that we see edge on. The graph shows the shift of one of the star's lines, whose rest wavelength is 500 nm. How fast does the star move **around its orbit**? Use $c = 300{,}000$ km/s.
        figures:
          - alt: The shift swings smoothly between @{hi} nm and @{lo} nm, repeating every 8 days.
            plot: |
              x 0..16 "Days" step=4
              y @{round(min(lo, 0) - 0.02, 2)}..@{round(hi + 0.02, 2)} "Shift (nm)" step=0.02
              axes height=190
              fn @{mid} + @{amp}*sin(pi*x/4)
        number:
          answer: 600 * amp
          decimals: 0
          unit: km/s
          slips:
            - value: 600 * max(abs(hi), abs(lo))
              why: The largest shift also includes the steady motion of the whole pair.
            - value: 1200 * amp
              why: The full swing runs from orbiting toward us to orbiting away, so it is twice the orbital speed.
            - value: 600 * abs(mid)
              why: That is the speed of the whole pair along our line of sight.
        verify: near(300000 * hi / 500 - answer, 300000 * lo / 500 + answer)
        steps:
          - title: Separate the steady shift from the changing one
            text: |
              The curve runs from $@{lo}$ to @{hi} nm. Its middle, $@{mid}$ nm, comes from the motion of the pair as a whole.
          - title: Measure the swing to one side
            text: |
              The orbit adds its full speed at the top of the curve and subtracts it at the bottom.
              $$\frac{@{hi} - @{par(lo)}}{2} = @{amp}\ \text{nm}$$
          - title: Convert that shift to a speed
            text: |
              Take it as a fraction of the rest wavelength.
              $$300{,}000 \times \frac{@{amp}}{500} = @{fix(600 * amp, 0)}\ \text{km/s}$$
        takeaway: The middle of a velocity curve gives the system's motion, and half its swing gives the orbital motion.
  - id: telescopes
    title: Telescopes and Their Sites
    cards:
      - title: Why size matters
        text: |
          A telescope gathers light in proportion to its mirror's area, and so to the **square** of its diameter $D$. Tripling $D$ collects the same light in a ninth of the time.

          The smallest angle that it can resolve, in arcseconds, is about
          $$\theta = 250{,}000 \times \frac{\lambda}{D}$$
          with the wavelength $\lambda$ and $D$ in the same unit. A smaller angle means a sharper image. A 0.25 m mirror at 500 nm resolves 0.5″. Linked dishes resolve like one telescope as wide as their separation.
      - title: Two windows in the air
        text: |
          Visible light and radio waves from about 1 cm to 10 m reach sea level. Radio waves also pass through clouds, and can be observed by day. Water vapor absorbs most infrared and waves near 1 mm, though some reach high, dry mountains. Far ultraviolet, X-rays and gamma rays are absorbed far above any peak.

          Turbulence also blurs visible images to about 1″, a limit called **seeing**. Unless it is corrected, the image is only as sharp as the larger of the two limits allows.
    problems:
      - id: exposure-time
        title: The same picture with a larger mirror
        skill: 5
        variants:
          - {d: 2, D: 8, t: 80}
          - {d: 4, D: 10, t: 50}
          - {d: 1.2, D: 6, t: 75}
        let:
          k: round(D / d, 6)
        prompt: |
          A telescope with a mirror @{d} m across needs @{t} minutes to record a faint galaxy. How long does a similar telescope @{D} m across need to collect the same amount of the galaxy's light?
        number:
          answer: t / k^2
          unit: min
          slips:
            - value: t / k
              why: That compares the diameters. Light is collected over the mirror's area.
            - value: t * k^2
              why: The larger mirror collects light faster, so it needs less time.
        verify: near(answer * pi * (D / 2)^2, t * pi * (d / 2)^2)
        steps:
          - title: Compare the widths of the mirrors
            text: |
              The larger is $@{D}/@{d} = @{k}$ times as wide.
          - title: Compare their collecting areas
            text: |
              Area grows as the square of width, so it catches $@{k}^2 = @{k^2}$ times as much light each minute.
          - title: Shorten the exposure to match
            text: |
              The same total arrives in
              $$\frac{@{t}}{@{k^2}} = @{t / k^2}\ \text{min}$$
        takeaway: Light-gathering power grows with the square of a telescope's diameter.
      - id: site-for-each-band
        title: Sites for three instruments
        skill: 6
        prompt: |
          An agency can put one instrument at each of three sites. Match each instrument to a site so that all three work well.
        match:
          - left: A dish for 21 cm radio waves
            right: A cloudy plain at sea level
            why: These waves pass through both air and cloud.
          - left: A dish for 0.9 mm waves
            right: A desert plateau at 5000 m
            why: The site is above most of the water vapor that absorbs these waves.
          - left: A camera for 1 nm X-rays
            right: A satellite in orbit
            why: X-rays are absorbed far above the highest mountain.
        steps:
          - title: Start with the instrument that has the least choice
            text: |
              No X-rays from space reach any ground site, so that camera must take the satellite.
          - title: Find the one that water vapor would blind
            text: |
              Waves near 1 mm are absorbed in the damp lower air. Of the two sites left, only the high desert will do.
          - title: Check the last pairing
            text: |
              The 21 cm waves lie well inside the radio window, so neither thick air nor cloud harms them.
        takeaway: An observatory must be above whichever part of the atmosphere absorbs its wavelength.
      - id: limit-on-sharpness
        title: What a move to orbit gains
        skill: 6
        kind: chain
        variants:
          - {D: 2.5, L: 500, s: 1.0}
          - {D: 1.5, L: 600, s: 1.2}
          - {D: 4, L: 640, s: 1.4}
        let:
          th: round(250000 * L * 1e-9 / D, 6)
        prompt: |
          A telescope @{D} m across observes at @{L} nm, from a site where the air blurs images to @{s}″. Its optics alone could resolve $250{,}000\,\lambda/D$ arcseconds. How many times finer would the detail in its images be if it were in orbit?
        number:
          answer: round(s / th, 6)
          decimals: 0
          slips:
            - value: '1'
              why: That assumes that the mirror sets the sharpness in both places. On the ground, the air's blur is much the larger.
            - value: th
              why: That is the angle resolved in orbit, in arcseconds. Compare it with the angle on the ground.
        verify: near(D / answer, 250000 * L * 1e-9 / s)
        steps:
          - title: Find the limit set by the optics
            text: |
              In meters, the wavelength is $@{sci(L * 1e-9, 2)}$. The angle in arcseconds is
              $$250{,}000 \times \frac{@{sci(L * 1e-9, 2)}}{@{D}} = @{th}$$
          - title: Decide which limit applies in each place
            text: |
              On the ground, the air's @{s}″ swamps that. In orbit there is no air, so the telescope reaches @{th}″.
          - title: Compare the two angles
            text: |
              The gain comes from leaving the air, not from being nearer the stars.
              $$\frac{@{s}}{@{th}} = @{round(s / th, 6)}$$
        takeaway: For a large visible-light telescope on the ground, uncorrected air limits the detail long before the mirror does.
      - id: observatory-for-hot-gas
        title: Catching the peak of a hot surface
        skill: 6
        kind: chain
        variants:
          - {what: a white dwarf, T: 20000, key: uv}
          - {what: a neutron star, T: 2000000, key: xray}
        let:
          L: 2.9e6 / T
        prompt: |
          You want to observe @{what} at the peak of its thermal glow. Its surface is at @{commas(T)} K. Which observatory can do it? Wien's constant is $2.9 \times 10^6$ nm·K, and ultraviolet runs from 10 to 400 nm.
        choice:
          pick: key
          options:
            - id: uv
              text: An ultraviolet telescope in orbit
              why: The peak is at @{L} nm, which is shorter than any ultraviolet wave.
            - id: xray
              text: An X-ray telescope in orbit
              why: The peak is at @{L} nm. X-rays are shorter than 10 nm, and need a far hotter surface.
            - id: uvg
              text: An ultraviolet telescope on a mountain
              why: Light of @{L} nm is absorbed high in the air. Only ultraviolet longer than about 300 nm reaches the ground.
            - id: xg
              text: An X-ray telescope on a mountain
              why: X-rays can pass through a hand, but not through the many kilometers of air above a mountain.
        verify: 'w = argmax(f(x) = -5 * log(x) - 1.4388e7 / (x * T), 0.5, 500); answer == (w < 10 ? "xray" : w < 300 ? "uv" : "uvg")'
        steps:
          - title: Find the wavelength wanted
            text: |
              Wien's law gives the peak.
              $$\frac{2.9 \times 10^6}{@{commas(T)}} = @{L}\ \text{nm}$$
          - title: Name its band
            text: |
              @{key == "uv" ? "That is well below 400 nm but above 10 nm, in the far ultraviolet." : "That is below 10 nm, so it is in the X-ray band."}
          - title: Ask whether it gets through the air
            text: |
              This band is absorbed far above every mountain, so the telescope must be in space.
        takeaway: The target's temperature picks the band, and the band picks the site.
      - id: radio-array-size
        title: Radio images as sharp as optical ones
        skill: 5
        kind: chain
        variants:
          - {d: 0.10, L: 500, w: 6}
          - {d: 0.12, L: 600, w: 21}
          - {d: 0.08, L: 400, w: 3}
        let:
          k: round(w * 1e7 / L)
        prompt: |
          Two linked radio dishes observe at a wavelength of @{w} cm. How far apart must they be to resolve the same angle as a perfect optical telescope @{d} m across that works at @{L} nm?
        number:
          answer: round(k * d / 1000, 6)
          unit: km
          slips:
            - value: k * d
              why: That is the separation in meters.
            - value: sqrt(k) * d / 1000
              why: That scales the area with the wavelength. Resolution depends on the width itself.
            - value: k * d / 10
              why: That takes the radio wavelength as @{w} meters.
        verify: near(250000 * (w / 100) / (1000 * answer), 250000 * L * 1e-9 / d)
        steps:
          - title: Say what equal sharpness requires
            text: |
              The angle resolved depends on $\lambda/D$. So the width must grow by the same factor as the wavelength.
          - title: Compare the wavelengths
            text: |
              Put both in meters.
              $$\frac{@{w / 100}}{@{sci(L * 1e-9, 1)}} = @{commas(k)}$$
          - title: Scale up the optical telescope
            text: |
              The dishes' separation plays the part of the diameter.
              $$@{commas(k)} \times @{d} = @{commas(k * d)}\ \text{m}$$
              That is @{round(k * d / 1000, 6)} km, far wider than any single dish.
        takeaway: Long wavelengths need very wide instruments, which is why radio astronomers link distant dishes.
