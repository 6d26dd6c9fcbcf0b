skills:
  - Follow energy from the Sun's core out to its surface
  - Relate a star's power to the mass that it converts
  - Measure distance by parallax
  - Connect apparent magnitude, absolute magnitude and distance
  - Link a star's luminosity, temperature and radius
  - Read the H-R diagram
lessons:
  - id: how-the-sun-shines
    title: How the Sun Shines
    cards:
      - title: From the core to the surface
        text: |
          Fusion releases energy in the Sun's **core**. In the surrounding **radiative zone**, photons are endlessly absorbed and re-emitted in random directions, so the energy takes tens of thousands of years or more to cross.

          In the outer **convective zone**, hot gas rises, cools and sinks. The tops of these currents show as bright **granules** in the **photosphere**, the layer from which light escapes. Fusion also makes **neutrinos**, which barely interact and fly straight out at almost the speed of light.
      - title: Mass becomes energy
        text: |
          The Sun fuses four hydrogen nuclei into one of helium. The helium has about 0.7% less mass, and the missing mass $m$ is released as energy.
          $$E = mc^2$$
          With $c = 3.0 \times 10^8$ m/s, each kilogram that vanishes gives $9.0 \times 10^{16}$ joules (J). So fusing 1000 kg of hydrogen makes 993 kg of helium and turns 7 kg into energy. A star's **luminosity** is its power in watts (W), or joules per second.
    problems:
      - id: layers-of-the-sun
        title: Four parts of the Sun
        skill: 1
        kind: recall
        prompt: |
          The diagram is a slice through the Sun, and S marks its thin visible surface. Match each part to what happens to energy there.
        figures:
          - alt: P is the central quarter of the Sun's radius. Q runs from there to 70% of the radius. R is the outer 30%, and S is the surface.
            diagram: |
              height 160
              sector 0,0 10 0..70 orange fill
              arc 0,0 2.5 0..70
              arc 0,0 7 0..70
              text 1.55<35 "P"
              text 4.8<35 "Q"
              text 8.5<35 "R"
              point 10<35 "S" above-right
        match:
          - left: Part P
            right: Released by fusion
            why: Only the core is hot and dense enough for hydrogen nuclei to fuse quickly.
          - left: Part Q
            right: Passed on in short hops by photons
            why: The gas of the radiative zone stays in place while light diffuses through it.
          - left: Part R
            right: Carried by rising gas
            why: The cooler outer gas blocks light so well that it churns instead.
          - left: Part S
            right: Radiated freely into space
            why: Above the photosphere, there is too little gas to stop the light.
        steps:
          - title: Find where the energy begins
            text: |
              Nuclei repel each other, so they fuse only in violent collisions. That takes the heat of the center, P.
          - title: Follow it into cooler gas
            text: |
              In Q, photons hand the energy outward. By R, the gas is cooler and more opaque, so heat is trapped until the gas itself rises.
          - title: Find where it leaves
            text: |
              At S, the gas finally becomes thin enough to be transparent, and the light escapes.
        takeaway: The Sun's energy travels by radiation, then by convection, and then by radiation again.
      - id: mass-lost-each-second
        title: The mass that shining costs
        skill: 2
        variants:
          - {name: The Sun, L: 3.8}
          - {name: The star Tau Ceti, L: 1.9}
          - {name: The star Alpha Centauri A, L: 5.8}
        prompt: |
          @{name} has a luminosity of $@{L} \times 10^{26}$ W. How much mass does it turn into energy each second? Use $c = 3.0 \times 10^8$ m/s.
        number:
          answer: L / 0.9
          decimals: 1
          unit: billion kg
          slips:
            - value: L / 0.9 / 0.007
              why: That is the mass of hydrogen fused. Nearly all of it remains, as helium.
            - value: 2 * L / 0.9
              why: That borrows the one half from kinetic energy. There is none in $E = mc^2$.
        verify: near(answer * 1e9 * (3e8)^2, L * 1e26)
        steps:
          - title: Find the energy given off in one second
            text: |
              A watt is a joule per second, so it is $@{L} \times 10^{26}$ J.
          - title: Find the energy in one kilogram
            text: |
              By $E = mc^2$, it is $(3.0 \times 10^8)^2 = 9.0 \times 10^{16}$ J.
          - title: Count the kilograms needed
            text: |
              Divide the first by the second.
              $$\frac{@{L} \times 10^{26}}{9.0 \times 10^{16}} \approx @{fix(L / 0.9, 1)} \times 10^9$$
              That is @{fix(L / 0.9, 1)} billion kg each second.
        takeaway: A star's luminosity, divided by the square of the speed of light, is the mass that it radiates each second.
      - id: evidence-of-fusion-today
        title: Checking on the core today
        skill: 1
        prompt: |
          Suppose that fusion in the Sun's core had stopped a week ago. Which measurement at Earth would already show a large change?
        choice:
          right: The number of solar neutrinos
          wrong:
            - text: The brightness of the Sun's surface
              why: Light takes 8 minutes from the surface, but its energy spent many thousands of years getting there.
            - text: The motion of the Sun's granules
              why: Convection is driven by heat that is already stored in the layers below it.
            - text: The number of solar gamma rays
              why: The gamma rays from fusion are absorbed within the core, and never reach us.
        steps:
          - title: List what fusion sends outward
            text: |
              It produces heat, gamma-ray photons and neutrinos. The news would reach us with whichever gets out fastest.
          - title: Follow the photons and the heat
            text: |
              They diffuse through the dense interior for tens of thousands of years or more. After a week, the surface would look the same.
          - title: Follow the neutrinos
            text: |
              They cross the Sun in about 2 seconds and reach Earth 8 minutes later. Their flow would have stopped a week ago.
        takeaway: Neutrinos report on the Sun's core as it is now, while sunlight carries energy released long ago.
      - id: motion-in-a-granule
        title: The spectrum of a bright patch
        skill: 1
        kind: chain
        prompt: |
          At the center of the Sun's disk, a telescope compares a bright granule with the dark lanes around it. Approaching gas gives blueshifted lines, and receding gas gives redshifted ones. Relative to the lanes, what is the granule's gas like?
        choice:
          right: Hotter, with blueshifted lines
          wrong:
            - text: Hotter, with redshifted lines
              why: That has the hot gas sinking, which would carry energy back into the Sun.
            - text: Cooler, with redshifted lines
              why: That describes the dark lanes, where gas that has lost its heat sinks.
            - text: Hotter, with unshifted lines
              why: That would suit heat arriving by radiation alone. Just below the surface, it is the gas itself that moves.
        steps:
          - title: Turn brightness into temperature
            text: |
              A hotter surface gives off more light from each square meter, so the granule is hotter than the lanes.
          - title: Decide which way that gas moves
            text: |
              In convection, hot gas is less dense and rises. It cools at the top and sinks around the edges.
          - title: Turn the motion into a shift
            text: |
              At the center of the disk we look straight down on the surface. Rising gas comes toward us, so its lines are blueshifted.
        takeaway: Bright, rising granules and dark, sinking lanes are direct evidence of convection in the Sun.
      - id: how-long-the-fuel-lasts
        title: How long the hydrogen lasts
        skill: 2
        kind: chain
        variants:
          - {M: 2.0, L: 3.8}
          - {M: 2.4, L: 7.5}
          - {M: 1.8, L: 2.4}
        let:
          m: M * 1e30 * 0.0007
          E: m * 9e16
          Y: L * 1e26 * 3.16e7
        prompt: |
          A star of mass $@{M} \times 10^{30}$ kg shines steadily at $@{L} \times 10^{26}$ W. It can fuse hydrogen equal to 10% of its mass, and fusion turns 0.7% of that fuel into energy. How long can it shine? Use $c^2 = 9.0 \times 10^{16}$ J/kg, and $3.16 \times 10^7$ s for a year.
        number:
          answer: E / Y / 1e9
          decimals: 1
          unit: billion years
          slips:
            - value: 10 * E / Y / 1e9
              why: That lets the whole star fuse. Only the tenth in the hot core is available.
            - value: E / Y / 1e9 / 0.007
              why: That turns all of the fuel into energy, but 99.3% of its mass stays behind as helium.
        verify: near(L * 1e26 / 9e16 / 0.007 * answer * 3.16e16, M * 1e29)
        steps:
          - title: Find the mass that will vanish
            text: |
              It is 0.7% of 10% of the star, a fraction of 0.0007. That comes to $@{sci(m, 3)}$ kg.
          - title: Turn it into an energy supply
            text: |
              Each kilogram gives $9.0 \times 10^{16}$ J, for a total of $@{sci(E, 4)}$ J.
          - title: Find the energy spent in a year
            text: |
              The luminosity times the seconds in a year is $@{sci(Y, 4)}$ J.
          - title: Divide the supply by the spending
            text: |
              This gives the lifetime in years.
              $$\frac{@{sci(E, 4)}}{@{sci(Y, 4)}} \approx @{fix(E / Y / 1e9, 1)} \times 10^9$$
        takeaway: Converting less than a thousandth of its mass keeps a Sun-like star shining for billions of years.
  - id: distance-and-brightness
    title: Distance and Brightness
    cards:
      - title: Nearby stars shift
        text: |
          As Earth orbits, a nearby star seems to move back and forth against distant ones. Its **parallax** $p$ is the shift caused by moving 1 AU, which is **half** of the full swing in six months. With $p$ in arcseconds (″), the distance in **parsecs** (pc) is
          $$d = \frac{1}{p}$$
          A parallax of 0.5″ means 2 pc. One parsec is 3.26 light-years. A wider orbit would give a proportionally larger shift.
        figures:
          - alt: Earth is shown on both sides of its orbit. The angle p at a star lies between the lines to the Sun and to Earth.
            diagram: |
              height 130
              circle 0,0 1.6 gray dashed
              line 0,1.6 8,0 0,-1.6 blue
              line 0,0 8,0 dashed gray
              line 0,0 0,1.6
              angle 0,1.6 8,0 0,0 "p"
              point 0,0 "Sun" left orange
              point 0,1.6 "January" above blue
              point 0,-1.6 "July" below blue
              point 8,0 "Star" right
      - title: The magnitude scale
        text: |
          **Apparent magnitude** $m$ says how bright a star looks. Smaller numbers are brighter, and every 5 magnitudes is a factor of 100. **Absolute magnitude** $M$ is what $m$ would be at 10 pc, so it measures true luminosity.

          Ten times as far is 100 times as faint. For a distance $d$ in parsecs, with no dust in the way,
          $$m - M = 5\log_{10}\frac{d}{10}$$
          A star with $M = 2$ has $m = 7$ at 100 pc. In reverse, $d = 10 \times 10^{(m - M)/5}$.
    problems:
      - id: distance-from-swing
        title: Two pictures six months apart
        skill: 3
        variants:
          - {s: 0.08}
          - {s: 0.25}
          - {s: 0.05}
        prompt: |
          A star's yearly swing against distant galaxies carries it between the two extreme positions shown. How far away is it?
        figures:
          - alt: The star's positions in January and July are @{s} arcseconds apart.
            diagram: |
              height 110
              rect 0,0 10,4 gray thin
              ellipse 1,3.1 0.4 0.15 angle=30 gray fill
              ellipse 9,0.9 0.4 0.15 angle=-20 gray fill
              ellipse 1.3,0.8 0.3 0.15 gray fill
              point 3,2.4 "January" above orange
              point 7,2.4 "July" above orange
              dim 3,2.4 7,2.4 "@{s}″" below
        number:
          answer: 2 / s
          unit: pc
          slips:
            - value: 1 / s
              why: That uses the whole swing, for which Earth moves 2 AU. The parallax is half of it.
            - value: 6.52 / s
              why: That is the distance in light-years.
        verify: near(7200 * atand(1 / (answer * 206265)), s, 0.0001)
        steps:
          - title: Relate the swing to Earth's motion
            text: |
              Between January and July, Earth crosses the full width of its orbit, which is 2 AU.
          - title: Find the shift for 1 AU
            text: |
              That is the parallax, so in arcseconds $p = @{s}/2 = @{s / 2}$.
          - title: Take the reciprocal
            text: |
              A smaller shift means a more distant star.
              $$d = \frac{1}{@{s / 2}} = @{2 / s}\ \text{pc}$$
        takeaway: Halve a star's full yearly swing to get its parallax, and invert that to get parsecs.
      - id: rank-by-modulus
        title: Distances from two magnitudes
        skill: 4
        prompt: |
          The table gives the apparent magnitude $m$ and absolute magnitude $M$ of four stars. No dust dims them. Order them by distance, nearest first.

          | Star | $m$ | $M$ |
          |---|---|---|
          | P | 1 | −7 |
          | Q | 10 | 13 |
          | R | 6 | 1 |
          | S | 4 | 4 |
        order:
          - text: Star Q
            why: It looks faint, but brighter than it would at 10 pc, so it is closer than that.
          - text: Star S
            why: Its two magnitudes agree, so it is at exactly 10 pc.
          - text: Star R
            why: It is dimmed by 5 magnitudes, which puts it at 100 pc.
          - text: Star P
            why: It looks the brightest, yet distance has dimmed it by 8 magnitudes.
        verify: 10 - 13 < 4 - 4 and 4 - 4 < 6 - 1 and 6 - 1 < 1 + 7
        steps:
          - title: Find the quantity that depends only on distance
            text: |
              A star may look faint because it is feeble or because it is far. The difference $m - M$ removes its true luminosity, leaving the effect of distance.
          - title: Work it out for each star
            text: |
              It is $1 - (-7) = 8$ for P, $10 - 13 = -3$ for Q, $6 - 1 = 5$ for R and 0 for S.
          - title: Sort the differences
            text: |
              A larger difference means more dimming. From −3 up to 8, the order is Q, S, R, P.
        takeaway: The larger the apparent magnitude minus the absolute magnitude, the farther the star.
      - id: reach-of-a-wider-orbit
        title: Measuring parallax from farther out
        skill: 3
        kind: chain
        variants:
          - {a: 5, p: 0.002}
          - {a: 9.5, p: 0.005}
          - {a: 3, p: 0.004}
        prompt: |
          A spacecraft circles the Sun at @{a} AU. It can measure a star's shift to either side of the average position if that shift is at least @{p}″. What is the greatest distance that it can measure, in light-years? One parsec is 3.26 light-years.
        choice:
          show: '@{commas(it)} light-years'
          right: {value: 3.26 * a / p}
          wrong:
            - value: 3.26 / p
              why: That would be its reach from Earth's orbit. A wider orbit enlarges every shift.
            - value: a / p
              why: That is the reach in parsecs, each of which is 3.26 light-years.
            - value: 3.26 / (a * p)
              why: That makes the wider orbit a handicap. A longer baseline lets a more distant star give the same shift.
        verify: near(3600 * atand(a / (answer * 63241)), p, 0.002)
        steps:
          - title: Find the reach from Earth's orbit
            text: |
              With a baseline of 1 AU, the smallest shift belongs to a star at $1/@{p} = @{1 / p}$ pc.
          - title: Scale up the triangle
            text: |
              A baseline @{a} times as long gives the same angle at @{a} times the distance.
              $$@{a} \times @{1 / p} = @{a / p}\ \text{pc}$$
          - title: Change the unit
            text: |
              A light-year is the shorter unit, so the number grows.
              $$@{a / p} \times 3.26 = @{round(3.26 * a / p)}$$
        takeaway: The reach of parallax grows in proportion to the baseline.
      - id: absolute-from-parallax
        title: True brightness from a parallax
        skill: 4
        kind: chain
        variants:
          - {p: 0.025, m: 4.2}
          - {p: 0.004, m: 3.5}
          - {p: 0.2, m: 8.1}
        let:
          d: 1 / p
          mu: 5 * log10(d / 10)
        prompt: |
          A star has an apparent magnitude of @{m} and a parallax of @{p}″. Ignoring dust, what is its absolute magnitude?
        number:
          answer: m - mu
          decimals: 1
          slips:
            - value: m + mu
              why: That corrects in the wrong direction. Bringing a star closer makes its magnitude smaller.
            - value: m - mu - 5
              why: That moves the star to 1 pc. Absolute magnitude is defined at 10 pc.
        verify: near(100^(-answer / 5) * 100, 100^(-m / 5) / p^2)
        steps:
          - title: Find the distance
            text: |
              It is the reciprocal of the parallax, $1/@{p} = @{d}$ pc.
          - title: Find what that distance does to the magnitude
            text: |
              Compare it with the standard 10 pc.
              $$m - M = 5\log_{10}\frac{@{d}}{10} \approx @{fix(mu, 2)}$$
          - title: Remove that effect
            text: |
              At 10 pc the star would be @{d > 10 ? "closer and brighter, so its magnitude falls" : "farther and fainter, so its magnitude rises"}.
              $$M = @{m} - @{par(fix(mu, 2))} \approx @{fix(m - mu, 1)}$$
        takeaway: Parallax gives distance, and distance turns how bright a star looks into how bright it is.
      - id: naked-eye-range
        title: How far a star stays visible
        skill: 4
        kind: chain
        variants:
          - {name: the Sun, M: 4.8}
          - {name: Sirius, M: 1.4}
          - {name: Vega, M: 0.6}
        let:
          mu: round(6 - M, 4)
          d: 10 * 10^(mu / 5)
        prompt: |
          The absolute magnitude of @{name} is @{M}, and the unaided eye can see down to magnitude 6.0. From how many light-years away could a traveler just see this star? Ignore dust, and take a parsec as 3.26 light-years.
        number:
          answer: 3.26 * d
          decimals: 0
          unit: light-years
          slips:
            - value: d
              why: That is the distance in parsecs.
            - value: 32.6 * 10^(mu / 2.5)
              why: That scales the distance by the full brightness ratio. Brightness falls with the square of distance.
        verify: near(100^(-M / 5) * (32.6 / answer)^2, 100^(-6 / 5))
        steps:
          - title: Find how much fading can be spared
            text: |
              At 10 pc the star has magnitude @{M}, and it may fade to 6.0. So $m - M = 6.0 - @{M} = @{mu}$.
          - title: Turn the fading into a distance
            text: |
              Each 5 magnitudes multiplies the distance by 10, and here we have $@{mu}/5 = @{round(mu / 5, 4)}$ of such a step.
              $$10 \times 10^{@{round(mu / 5, 4)}} \approx @{fix(d, 2)}\ \text{pc}$$
          - title: Convert to light-years
            text: |
              The magnitude formula always gives parsecs.
              $$@{fix(d, 2)} \times 3.26 \approx @{fix(3.26 * d, 0)}$$
        takeaway: Every five magnitudes of fading means ten times the distance.
  - id: sizes-and-kinds
    title: Sizes and Kinds of Stars
    cards:
      - title: Big or hot means bright
        text: |
          Each square meter of a star shines in proportion to the fourth power of its temperature $T$. The number of square meters goes as the square of its radius $R$. With all three quantities measured relative to the Sun,
          $$L = R^2T^4$$
          A star with 3 times the Sun's radius and twice its temperature has $9 \times 16 = 144$ times its luminosity. Knowing $L$ and $T$, you can work back to $R = \sqrt{L}/T^2$.
      - title: A map of the stars
        text: |
          The **Hertzsprung-Russell (H-R) diagram** plots luminosity against temperature, with hot stars on the **left**. Stars that fuse hydrogen in their cores form the **main sequence**, from hot, luminous ones down to cool, dim **red dwarfs**.

          Stars above that band are larger. **Giants** have about 10 to 100 times the Sun's radius, and red **supergiants** have several hundred or more. **White dwarfs**, below it, have about a hundredth.
        figures:
          - alt: The main sequence runs from upper left to lower right through the Sun. Giants and supergiants lie above it on the right, and white dwarfs lie below it on the left.
            plot: |
              x 40000..2500 "Temperature (K)" log ticks=30000,10000,3000
              y 0.0001..1000000 "Luminosity (Suns)" log ticks=0.0001,0.01,1,100,10000,1000000
              axes height=190
              curve 35000,150000 20000,3000 10000,45 5800,1 4000,0.08 3000,0.003 blue thick
              point 5800,1 "Sun" below-left
              text 3900,150 "Giants"
              text 5000,150000 "Supergiants"
              text 16000,0.004 "White dwarfs"
    problems:
      - id: place-on-the-diagram
        title: Four stars on an H-R diagram
        skill: 6
        prompt: |
          The line on this H-R diagram is the main sequence. Match each star to its kind.
        figures:
          - alt: P is at 12,000 K and 0.003 Suns. Q is at 3600 K and 100,000 Suns. R is at 3200 K and 0.007 Suns, on the main sequence. S is at 4200 K and 150 Suns.
            plot: |
              x 40000..2500 "Temperature (K)" log ticks=30000,10000,3000
              y 0.0001..1000000 "Luminosity (Suns)" log ticks=0.0001,0.01,1,100,10000,1000000
              axes height=190
              curve 35000,150000 20000,3000 10000,45 5800,1 4000,0.08 3200,0.007 2900,0.002 blue
              point 12000,0.003 "P" left
              point 3600,100000 "Q" left
              point 3200,0.007 "R" above-right
              point 4200,150 "S" right
        match:
          - left: Star P
            right: White dwarf
            why: It is hotter than the Sun but far dimmer, so it must be tiny.
          - left: Star Q
            right: Red supergiant
            why: A cool surface needs an enormous area to outshine 100,000 Suns.
          - left: Star R
            right: Red dwarf
            why: It lies at the cool, dim end of the main sequence.
          - left: Star S
            right: Red giant
            why: It is cool and above the main sequence, but far less luminous than Q.
        steps:
          - title: Compare each star with the main sequence
            text: |
              Star R is on it, at the cool end, so it is a red dwarf.
          - title: Interpret the star below the line
            text: |
              Star P is much dimmer than a main-sequence star of its temperature, so it is much smaller. It is a white dwarf.
          - title: Separate the two above the line
            text: |
              Both are cool and large. Star Q is several hundred times as luminous as S, so Q is the supergiant and S is the giant.
        takeaway: At a given temperature, a star's height on the H-R diagram tells you its size.
      - id: luminosity-from-size
        title: The power of a hot star
        skill: 5
        variants:
          - {R: 4, k: 3}
          - {R: 2.5, k: 2}
          - {R: 7, k: 5}
        prompt: |
          A star has @{R} times the Sun's radius and a surface temperature of @{commas(5800 * k)} K. The Sun's is 5800 K. What is the star's luminosity?
        choice:
          show: '@{commas(it)} Suns'
          right: {value: R^2 * k^4}
          wrong:
            - value: R * k^4
              why: That uses the radius where the surface area is needed.
            - value: R^2 * k^2
              why: That only squares the temperature. The glow of each square meter goes as its fourth power.
            - value: R^3 * k^4
              why: That uses the volume, but light leaves only from the surface.
        verify: near(answer * 4 * pi * (6.96e8)^2 * 5.67e-8 * 5800^4, 4 * pi * (R * 6.96e8)^2 * 5.67e-8 * (5800 * k)^4)
        steps:
          - title: Compare one square meter of each surface
            text: |
              The star is @{k} times as hot as the Sun, so each square meter is $@{k}^4 = @{k^4}$ times as bright.
          - title: Compare the surface areas
            text: |
              The star has $@{R}^2 = @{R^2}$ times as many square meters.
          - title: Combine the two effects
            text: |
              They multiply.
              $$@{R^2} \times @{k^4} = @{commas(R^2 * k^4)}$$
        takeaway: Luminosity depends on the square of radius but the fourth power of temperature.
      - id: rank-by-radius
        title: Sizes from positions
        skill: 6
        kind: chain
        prompt: |
          Order the four stars on this H-R diagram by radius, smallest first.
        figures:
          - alt: W is at 3000 K and 10,000 Suns. X is at 30,000 K and 10,000 Suns. Y is at 3000 K and 0.01 Suns. Z is at 20,000 K and 0.01 Suns.
            plot: |
              x 40000..2500 "Temperature (K)" log ticks=30000,10000,3000
              y 0.0001..1000000 "Luminosity (Suns)" log ticks=0.0001,0.01,1,100,10000,1000000
              axes height=190
              point 3000,10000 "W" above
              point 30000,10000 "X" above
              point 3000,0.01 "Y" above
              point 20000,0.01 "Z" above
        order:
          - text: Star Z
            why: It is as dim as Y despite being far hotter.
          - text: Star Y
            why: It has about a third of the Sun's radius, and a tenth of that of X.
          - text: Star X
            why: Its heat explains most of its luminosity, so it is only a few times the Sun's size.
          - text: Star W
            why: It matches the luminosity of X with a far cooler surface.
        verify: r(L, T) = sqrt(L) / (T / 5800)^2; r(0.01, 20000) < r(0.01, 3000) and r(0.01, 3000) < r(10000, 30000) and r(10000, 30000) < r(10000, 3000)
        steps:
          - title: Compare stars of equal luminosity
            text: |
              The cooler one needs more surface to give the same light. So Y is larger than Z, and W is larger than X.
          - title: Compare the surfaces of the middle two
            text: |
              Star X is 10 times as hot as Y, so each of its square meters is $10^4$ times as bright.
          - title: See how much is left for area to explain
            text: |
              Star X is $10^6$ times as luminous as Y, so it must also have 100 times the area. The order is Z, Y, X, W.
        takeaway: Radius grows from the lower left of the H-R diagram to the upper right.
      - id: radius-of-a-giant
        title: The size of a cool, luminous star
        skill: 5
        variants:
          - {L: 440, T: 3900}
          - {L: 170, T: 4300}
          - {L: 76000, T: 3600}
        let:
          f: (T / 5800)^4
        prompt: |
          A star has @{commas(L)} times the Sun's luminosity, although its surface is at only @{T} K. The Sun's is at 5800 K. What is the star's radius?
        number:
          answer: sqrt(L / f)
          significant: 3
          unit: solar radii
          slips:
            - value: L / f
              why: That is the ratio of the surface areas. The radius needs its square root.
            - value: sqrt(L)
              why: That would be right at the Sun's temperature. A cooler surface must be larger still.
            - value: sqrt(L * f)
              why: That inverts the temperature ratio, as if the cooler surface were the brighter.
        verify: near(answer^2 * T^4, L * 5800^4)
        steps:
          - title: Find how weakly each square meter shines
            text: |
              Relative to the Sun's surface, it gives
              $$\left(\frac{@{T}}{5800}\right)^4 \approx @{sig(f, 4)}$$
          - title: Find the area that makes up the luminosity
            text: |
              In units of the Sun's area, the star needs
              $$\frac{@{commas(L)}}{@{sig(f, 4)}} \approx @{sig(L / f, 4)}$$
          - title: Go from area to radius
            text: |
              Area goes as the radius squared.
              $$\sqrt{@{sig(L / f, 4)}} \approx @{sig(sqrt(L / f), 3)}$$
        takeaway: A star that is both cool and luminous has to be very large.
      - id: radius-of-a-companion
        title: A faint but hot companion
        skill: 5
        kind: chain
        variants:
          - {dm: 10, T: 10000, U: 12000, R: 1296000}
          - {dm: 10, T: 6000, U: 9000, R: 1800000}
          - {dm: 5, T: 5000, U: 15000, R: 630000}
        let:
          B: 100^(dm / 5)
          k: U / T
          q: sqrt(B) * k^2
        prompt: |
          Two stars orbit each other. One has a radius of @{commas(R)} km and a temperature of @{commas(T)} K. Its companion is at @{commas(U)} K, yet is @{dm} magnitudes fainter when all wavelengths are counted. Five magnitudes is a factor of 100. What is the companion's radius?
        number:
          answer: R / q
          significant: 2
          unit: km
          slips:
            - value: R / sqrt(B)
              why: That assumes equal temperatures. The companion is hotter, so it must be smaller still.
            - value: R / q^2
              why: That divides the radius by the ratio of the areas.
        verify: near(2.5 * log10(R^2 * T^4 / (answer^2 * U^4)), dm)
        steps:
          - title: Compare the luminosities
            text: |
              The stars are equally far from us, so the @{dm} magnitudes are a true difference. The main star is @{commas(B)} times as luminous.
          - title: Compare the areas
            text: |
              The companion is @{k} times as hot, so each of its square meters is brighter. Its area must be smaller by both factors.
              $$@{commas(B)} \times @{k}^4 = @{round(B * k^4, 4)}$$
          - title: Scale the radius
            text: |
              The radii differ by the square root of that, which is @{round(q, 4)}.
              $$\frac{@{commas(R)}}{@{round(q, 4)}} = @{round(R / q)}\ \text{km}$$
              That is about the size of Earth, so the companion is a white dwarf.
        takeaway: A star that is hot yet faint must be tiny.
