skills:
  - Link distance and recession speed with Hubble's law
  - Estimate the age of the universe from its expansion rate
  - Turn a redshift into the universe's earlier size
  - Put the eras of the early universe in order
  - Connect the evidence with the Big Bang's predictions
  - Predict how matter and dark energy steer the expansion
lessons:
  - id: expanding-universe
    title: The Expanding Universe
    cards:
      - title: Farther means faster
        text: |
          Distant galaxies recede at speeds proportional to their distances. This is **Hubble's law**.
          $$v = H_0d$$
          The **Hubble constant** $H_0$ is about 70 km/s for each megaparsec (Mpc), so a galaxy at 100 Mpc recedes at 7000 km/s. All large distances grow by the same factor, so every galaxy sees the same law.

          The speed comes from the **redshift** $z$, which is a line's increase in wavelength divided by its rest wavelength. For small redshifts, $v = cz$.
        figures:
          - alt: Three galaxies in a row are shown earlier and later. Every gap has grown by the same factor, so the farthest has moved most from the first.
            diagram: |
              height 100
              text -0.5,2 "Earlier" left
              text -0.5,0 "Later" left
              line 0,2 0,0 gray dotted
              line 2,2 3.5,0 gray dotted
              line 4,2 7,0 gray dotted
              point 0,2 blue
              point 2,2 orange
              point 4,2 green
              point 0,0 blue
              point 3.5,0 orange
              point 7,0 green
      - title: Running the expansion backward
        text: |
          If a galaxy has always receded at its present speed, it has been moving away for a time $d/v$. By Hubble's law, that is $1/H_0$ for every galaxy. This **Hubble time** is an estimate of the universe's age.

          The units must be made to agree. One Mpc is $3.09 \times 10^{19}$ km, so at 100 km/s it takes $3.09 \times 10^{17}$ s to cover, or 9.8 billion years. A smaller Hubble constant gives a greater age.
    problems:
      - id: distance-from-speed
        title: A galaxy's distance from its speed
        skill: 1
        variants:
          - {v: 10500}
          - {v: 5600}
          - {v: 16800}
        prompt: |
          The graph shows the recession speeds of galaxies whose distances are known, with a line fitted to them. Another galaxy recedes at @{commas(v)} km/s. How far away is it?
        figures:
          - alt: The galaxies lie near a straight line from the origin through the marked point at 200 Mpc and 14,000 km/s.
            plot: |
              x 0..300 "Distance (Mpc)" step=100
              y 0..21000 "Speed (km/s)" step=7000
              axes height=150
              line 0,0 300,21000 blue
              scatter 30,2500 55,3400 110,8300 135,8900 175,12900 225,15100 275,19900 orange
              point 200,14000
        number:
          answer: v / 70
          decimals: 0
          tolerance: 3
          unit: Mpc
          slips:
            - value: v * 70
              why: That multiplies by the Hubble constant, which turns a distance into a speed.
        verify: near(answer / 200, v / 14000)
        steps:
          - title: Read a convenient point on the line
            text: |
              It passes through the origin, and through 14,000 km/s at 200 Mpc.
          - title: Find the speed gained in each megaparsec
            text: |
              This slope is the Hubble constant, in km/s per Mpc.
              $$H_0 = \frac{14{,}000}{200} = 70$$
          - title: Find the distance that gives the speed
            text: |
              Rearrange $v = H_0d$.
              $$d = \frac{@{commas(v)}}{70} = @{v / 70}\ \text{Mpc}$$
        takeaway: Once the Hubble constant is measured, a recession speed is enough to give a distance.
      - id: view-from-another-galaxy
        title: The expansion seen from elsewhere
        skill: 1
        variants:
          - {a: 50, b: 150}
          - {a: 40, b: 100}
        prompt: |
          Galaxies P and Q lie in the same direction from us, at the distances shown. Both obey Hubble's law, with $H_0 = 70$ km/s per Mpc. What do astronomers in P find?
        figures:
          - alt: The Milky Way, P and Q lie on a line. P is @{a} Mpc from us, and Q is @{b} Mpc from us.
            diagram: |
              point 0,0 "Us" above blue
              point @{10 * a / b},0 "P" above orange
              point 10,0 "Q" above green
              dim 0,0 @{10 * a / b},0 "@{a} Mpc" below
              dim 0,0 10,0 "@{b} Mpc" below offset=50
        choice:
          right: We recede at @{70 * a} km/s, and Q at @{70 * (b - a)} km/s
          wrong:
            - text: We are at rest, and Q recedes at @{70 * (b - a)} km/s
              why: That makes the Milky Way a fixed center. The gap between us and P grows, whichever end it is measured from.
            - text: We recede at @{70 * a} km/s, and Q at @{70 * b} km/s
              why: That is the speed of Q away from us. Galaxy P is already moving the same way.
            - text: We recede at @{70 * a} km/s, and Q at @{70 * (a + b)} km/s
              why: That adds the two speeds, as if P and Q were on opposite sides of us.
        steps:
          - title: Find the speeds that we measure
            text: |
              Galaxy P recedes at $70 \times @{a} = @{70 * a}$ km/s, and Q at $70 \times @{b} = @{70 * b}$ km/s.
          - title: Take the point of view of P
            text: |
              We move away from it at @{70 * a} km/s on one side. On the other, Q pulls ahead at $@{70 * b} - @{70 * a} = @{70 * (b - a)}$ km/s.
          - title: Test Hubble's law from there
            text: |
              Galaxy Q is @{b - a} Mpc from P, and $@{70 * (b - a)}/@{b - a} = 70$. They find the same law that we do.
        takeaway: Every galaxy sees the others receding by the same law, so the expansion has no center.
      - id: hubble-time
        title: An age from the expansion rate
        skill: 2
        variants:
          - {H: 70}
          - {H: 67}
          - {H: 74}
        let:
          s: 3.09e19 / H
        prompt: |
          A survey finds a Hubble constant of @{H} km/s per Mpc. If galaxies have always receded at their present speeds, how old is the universe? One Mpc is $3.09 \times 10^{19}$ km, and a billion years is $3.16 \times 10^{16}$ s.
        number:
          answer: s / 3.16e16
          decimals: 1
          unit: billion years
          slips:
            - value: 1 / H
              why: That inverts the constant while it still mixes kilometers with megaparsecs.
        verify: near(integrate(f(t) = 100 * H * 3.16e16, 0, answer), 100 * 3.09e19)
        steps:
          - title: Turn the constant into a journey
            text: |
              Two points 1 Mpc apart separate at @{H} km/s. The age is the time needed to open that gap, and any other pair gives the same result.
          - title: Divide the distance by the speed
            text: |
              With the gap in kilometers, the time is in seconds.
              $$\frac{3.09 \times 10^{19}}{@{H}} \approx @{sci(s, 4)}$$
          - title: Convert to billions of years
            text: |
              Divide by the seconds in a billion years.
              $$\frac{@{sci(s, 4)}}{3.16 \times 10^{16}} \approx @{fix(s / 3.16e16, 1)}$$
        takeaway: The reciprocal of the Hubble constant is the age of a steadily expanding universe.
      - id: distance-from-a-line
        title: From a spectrum to a distance
        skill: 1
        kind: chain
        variants:
          - {L0: 656.3, L: 676.0}
          - {L0: 393.4, L: 413.1}
          - {L0: 500.7, L: 510.7}
        let:
          z: (L - L0) / L0
        prompt: |
          A line with a rest wavelength of @{L0} nm appears at @{L} nm in a galaxy's spectrum. How far away is the galaxy? Use $c = 300{,}000$ km/s and $H_0 = 70$ km/s per Mpc, and treat the redshift as small.
        number:
          answer: 300000 * z / 70
          decimals: 0
          unit: Mpc
          slips:
            - value: 300000 * z
              why: That is the recession speed in km/s. Hubble's law still has to turn it into a distance.
            - value: 300000 * (1 + z) / 70
              why: That uses the ratio of the two wavelengths. The redshift is only the fractional increase.
        verify: near(L0 * (1 + 70 * answer / 300000), L)
        steps:
          - title: Find the redshift
            text: |
              It is the stretch as a fraction of the rest wavelength.
              $$z = \frac{@{L} - @{L0}}{@{L0}} \approx @{sig(z, 4)}$$
          - title: Turn it into a speed
            text: |
              For a small redshift, the speed is that fraction of $c$.
              $$@{sig(z, 4)} \times 300{,}000 \approx @{sig(300000 * z, 3)}\ \text{km/s}$$
          - title: Turn the speed into a distance
            text: |
              Each megaparsec accounts for 70 km/s.
              $$\frac{@{sig(300000 * z, 4)}}{70} \approx @{fix(300000 * z / 70, 0)}\ \text{Mpc}$$
        takeaway: A spectrum gives a redshift, the redshift gives a speed, and the speed gives a distance.
      - id: recalibrated-candles
        title: When the candles turn out brighter
        skill: 2
        kind: chain
        variants:
          - {t: 2.0, k: 4}
          - {t: 4.0, k: 9}
          - {t: 9.0, k: 2.25}
        prompt: |
          From redshifts and standard candles, an astronomer finds a Hubble time of @{t} billion years. The candles then turn out to be @{k} times as luminous as she assumed. What is the corrected Hubble time?
        choice:
          show: '@{fix(it, 1)} billion years'
          right: {value: t * sqrt(k)}
          wrong:
            - value: t * k
              why: That stretches the distances by the whole factor of @{k}. They grow only by its square root.
            - value: t / sqrt(k)
              why: It is the Hubble constant that falls by this factor. The time is its reciprocal.
            - value: t
              why: The speeds are unchanged, but the age also depends on how far the galaxies have gone.
        verify: near(k / (1000 * answer)^2 * 1e6, 1 / (1000 * t)^2 * 1e6)
        steps:
          - title: Correct the distances
            text: |
              To look as faint as they do, the brighter candles must be $\sqrt{@{k}} = @{sqrt(k)}$ times as far away.
          - title: See what happens to the speeds
            text: |
              They come from redshifts, which do not depend on luminosity. So $H_0 = v/d$ falls by a factor of @{sqrt(k)}.
          - title: Find the new travel time
            text: |
              The galaxies have gone farther at the same speeds.
              $$@{sqrt(k)} \times @{t} = @{fix(t * sqrt(k), 1)}\ \text{billion years}$$
        takeaway: Any error in the distance scale passes straight into the estimated age of the universe.
  - id: looking-back
    title: Looking Back in Time
    cards:
      - title: Light stretches with space
        text: |
          While light travels, its wavelength grows by the same factor as the distances between galaxies. That factor is **one plus** the redshift $z$.
          $$1 + z = \frac{\text{size now}}{\text{size then}}$$
          Light with $z = 1$ set out when distances were half of today's. The same matter then filled an eighth of the volume, so it was 8 times as dense. The radiation that fills space, now at 2.7 K, was hotter by the factor $1 + z$.
      - title: A history of cooling
        text: |
          A structure can last only once collisions are too gentle to break it, so the most tightly bound things formed first.

          | Age | What formed |
          |---|---|
          | 10 microseconds | Protons and neutrons |
          | 3 minutes | Helium nuclei |
          | 380,000 years | Neutral atoms |
          | 100 million years or more | Stars |

          Free electrons scatter light, so the universe was a glowing fog until atoms formed. The light set free then is the **cosmic microwave background**.
    problems:
      - id: early-eras
        title: Building matter step by step
        skill: 4
        kind: recall
        prompt: |
          Put these events in the history of the universe in order, earliest first.
        order:
          - text: Quarks bind into protons and neutrons
            why: These are the most tightly bound, so they survive the greatest heat.
          - text: The earliest helium nuclei form
            why: They are built from protons and neutrons.
          - text: Electrons settle into neutral atoms
            why: Atoms are far more fragile than nuclei, so they need a much cooler universe.
          - text: Gas clouds collapse into stars
            why: Gas could gather only after it was free of the radiation's pressure.
          - text: Rocky planets form
            why: Rock needs silicon, oxygen and iron, which are made by stars.
        steps:
          - title: Use the falling temperature
            text: |
              The universe began too hot for anything to hold together, so the strongest bonds took hold first.
          - title: Rank the bonds
            text: |
              Quarks in a proton are bound more tightly than protons in a nucleus, and those far more tightly than electrons in an atom.
          - title: Add what gravity builds
            text: |
              Neutral gas slowly gathered into stars. Only after stars had made heavy elements could there be rock.
        takeaway: As the universe cooled, ever more fragile structures could survive.
      - id: size-at-a-redshift
        title: The universe when the light left
        skill: 3
        variants:
          - {z: 3}
          - {z: 1.5}
          - {z: 4}
        prompt: |
          A galaxy has a redshift of @{z}. When the light that we now see left it, distances between widely separated galaxies were what percent of their present values?
        number:
          answer: 100 / (1 + z)
          unit: '%'
          slips:
            - value: 100 / z
              why: That takes the redshift as the stretch factor. It counts only the increase, so the factor is one more.
            - value: 100 * z / (1 + z)
              why: That is the share of today's distance that has been added since.
        verify: near((500 * 100 / answer - 500) / 500, z)
        steps:
          - title: Find how much the light has been stretched
            text: |
              Each wave has gained @{z} times its original length, so it is now $1 + @{z} = @{1 + z}$ times as long.
          - title: Apply the same factor to space
            text: |
              The waves grew with the universe, so distances are now @{1 + z} times what they were.
          - title: Turn the comparison around
            text: |
              We want the size then, relative to now.
              $$\frac{1}{@{1 + z}} = @{pct(1 / (1 + z), 0)}$$
        takeaway: The universe has grown by a factor of one plus the redshift since the light set out.
      - id: wall-of-fog
        title: The limit of every telescope
        skill: 4
        prompt: |
          Looking farther away means looking further back in time. Yet no telescope that collects light can show the universe as it was at an age of 1000 years. Why not?
        choice:
          right: Free electrons kept scattering the light
          wrong:
            - text: There was no light before the stars formed
              why: The hot gas glowed intensely. The microwave background is far older than any star.
            - text: Clouds of dust absorbed all of the light
              why: Dust is made of heavy elements, and no stars had yet produced any.
            - text: Neutral atoms absorbed all of the light
              why: It was then too hot for atoms to exist. Their formation is what cleared the view.
        steps:
          - title: Place that age in the timeline
            text: |
              It is long after nuclei formed, at a few minutes, but long before atoms formed, at 380,000 years.
          - title: Describe the matter at that time
            text: |
              It was a hot gas of bare nuclei and loose electrons, flooded with light.
          - title: Follow one photon
            text: |
              It bounced from electron to electron and lost all trace of where it began, as in fog. Light could travel straight only after atoms had captured the electrons.
        takeaway: The oldest light that we can see dates from when atoms formed, not from the very beginning.
      - id: density-from-a-quasar
        title: How crowded the universe was
        skill: 3
        kind: chain
        variants:
          - {L: 488}
          - {L: 610}
          - {L: 854}
        let:
          k: L / 122
        prompt: |
          A quasar's hydrogen line was emitted at 122 nm and is observed at @{L} nm. How many times as dense as today was the universe's matter, on average, when that light left?
        number:
          answer: k^3
          slips:
            - value: k
              why: That is the growth in one direction. Space has expanded in all three.
            - value: (k - 1)^3
              why: That cubes the redshift. Lengths have grown by one plus the redshift.
        verify: near(122 * cbrt(answer), L)
        steps:
          - title: Find how much lengths have grown
            text: |
              The ratio of the wavelengths gives the factor directly.
              $$\frac{@{L}}{122} = @{k}$$
          - title: Find how much volumes have grown
            text: |
              A cube of space has stretched along all three edges, by $@{k}^3 = @{k^3}$ in all.
          - title: Put the same matter in the smaller cube
            text: |
              No matter has been added or lost, so it was then @{k^3} times as dense.
        takeaway: The density of matter in the past was greater by the cube of the stretch factor.
      - id: state-at-a-redshift
        title: The state of matter at a great redshift
        skill: 4
        kind: chain
        variants:
          - {k: 100000, key: plasma}
          - {k: 200, key: atoms}
          - {k: 4000000000, key: free}
        let:
          T: 2.7 * k
        prompt: |
          The radiation that fills space is now at 2.7 K. Protons formed at about $10^{12}$ K, helium nuclei at about $10^9$ K, and neutral atoms at about 3000 K. What was ordinary matter like when distances were @{commas(k)} times smaller than today?
        choice:
          pick: key
          options:
            - id: quarks
              text: Loose quarks and electrons
              why: That needs more than $10^{12}$ K, and the temperature had fallen to $@{sci(T, 2)}$ K.
            - id: free
              text: Loose protons, neutrons and electrons
              why: The temperature was already below $10^9$ K, so the neutrons were bound into helium nuclei.
            - id: plasma
              text: Hydrogen and helium nuclei, with loose electrons
              why: '@{key == "atoms" ? "The radiation was far below 3000 K, too cool to keep electrons off the nuclei." : "At ten billion kelvins, any nucleus that began to form was broken up at once."}'
            - id: atoms
              text: Neutral hydrogen and helium atoms
              why: At $@{sci(T, 2)}$ K, the radiation would strip any atom of its electrons.
        verify: 'answer == (k > 1e12 / 2.7 ? "quarks" : k > 1e9 / 2.7 ? "free" : k > 3000 / 2.7 ? "plasma" : "atoms")'
        steps:
          - title: Find the temperature at that time
            text: |
              The radiation's wavelengths were shorter by the same factor as distances, so it was that much hotter.
              $$2.7 \times @{sci(k, 1)} \approx @{sci(T, 2)}\ \text{K}$$
          - title: Place it among the thresholds
            text: |
              @{key == "atoms" ? "That is below all three, including the one for atoms." : key == "plasma" ? "That is cool enough for helium nuclei, but much too hot for atoms." : "That is cool enough for protons and neutrons, but too hot for helium nuclei."}
          - title: Keep only what could survive
            text: |
              @{key == "atoms" ? "Electrons had joined the nuclei, making a clear, neutral gas." : key == "plasma" ? "Nuclei of hydrogen and helium moved through a fog of free electrons." : "Protons, neutrons and electrons all moved separately."}
        takeaway: The size of the universe sets its temperature, and the temperature sets what can hold together.
  - id: evidence-and-fate
    title: Evidence and Fate
    cards:
      - title: What a hot beginning predicts
        text: |
          The **Big Bang** model says that the universe has expanded from a hot, dense state. So redshift should grow with distance, and distant galaxies, seen as they were long ago, should look young.

          The early glow should still arrive from every direction, cooled by the factor $1 + z$. And fusion in the first minutes should have locked nearly every neutron into helium, which has two protons and two neutrons. So even gas untouched by stars, with almost no **metals** (elements heavier than helium), should be rich in helium. All four are observed.
      - title: A brake and an accelerator
        text: |
          The gravity of matter, both ordinary and dark, slows the expansion. **Dark energy** speeds it up. Today, matter is about 30% of the total density and dark energy about 70%.

          When distances double, the density of matter falls to an eighth. In the simplest model, the density of dark energy stays constant. So matter ruled the past and dark energy rules the future. On a graph of size against time, a slowing expansion bends down and an accelerating one bends up.
    problems:
      - id: evidence-and-claims
        title: What each observation shows
        skill: 5
        prompt: |
          Match each observation to the claim that it supports most directly.
        match:
          - left: Redshift grows with distance
            right: Space is expanding
            why: Light that travels for longer is stretched by more.
          - left: A thermal glow fills the whole sky
            right: All of space was once hot and opaque
            why: A thermal spectrum comes from dense, glowing matter, and this one comes from everywhere.
          - left: Gas with almost no metals is rich in helium
            right: Fusion took place before any stars
            why: Stars that made so much helium would have made heavier elements too.
          - left: The most distant galaxies are small and ragged
            right: Galaxies have grown over time
            why: We see them as they were when the universe was young.
        steps:
          - title: Separate the evidence about galaxies from the relics
            text: |
              Redshifts measure how much space has stretched. The shapes of distant galaxies show an earlier stage of their growth.
          - title: Ask what could fill the sky with thermal light
            text: |
              Today's space is transparent and cannot. The glow must be left from a time when hot gas filled it all.
          - title: Ask what could make helium and little else
            text: |
              Stars also make carbon, oxygen and iron. A few minutes of fusion in a fast-cooling universe stop at the lightest elements.
        takeaway: The Big Bang rests on several independent observations, each testing a different era.
      - id: three-histories
        title: Three possible histories
        skill: 6
        prompt: |
          Three model universes have the same size and expansion rate today, at time 0. Match each curve to what that universe contains.
        figures:
          - alt: All three curves touch at size 1 today. P is a straight line that starts 14 billion years ago. Q starts 9.3 billion years ago and always bends down. R starts 13.5 billion years ago, bends down at first, and then bends up.
            plot: |
              x -15..18 "Time (billion years)" ticks=-15,-10,-5,0,5,10,15
              y 0..3 "Size" step=1
              axes height=190
              fn 1 + x/14 on=-14..15 blue
              fn abs(1 + x/9.333)^(2/3) on=-9.333..15 orange
              fn 0.7539*abs(sinh(0.08964*(x + 13.497)))^(2/3) on=-13.497..15 green dashed
              text 16.4,2.07 "P"
              text 16.4,1.8 "Q"
              text 16.4,2.65 "R"
        match:
          - left: Curve P
            right: Almost nothing at all
            why: With nothing to slow or speed it, the expansion keeps a steady pace.
          - left: Curve Q
            right: Plenty of matter, and no dark energy
            why: Gravity slows it at all times, so the curve keeps bending down.
          - left: Curve R
            right: Both matter and dark energy
            why: It slows while matter is dense, and speeds up once matter has thinned.
        steps:
          - title: Decide what the slope means
            text: |
              It is the speed at which two distant galaxies separate. Line P has a constant slope, so nothing is acting on the expansion.
          - title: Find the curve that only slows
            text: |
              Curve Q starts steep and keeps flattening, which is the work of matter's gravity. It was faster in the past, so it is also the youngest.
          - title: Find the curve that speeds up
            text: |
              Curve R grows steeper in its later part. Only dark energy can cause that.
        takeaway: The bend of the expansion curve reveals what a universe contains.
      - id: background-in-the-past
        title: Taking the temperature of the past
        skill: 5
        kind: chain
        variants:
          - {L0: 150, L: 450}
          - {L0: 160, L: 400}
          - {L0: 155, L: 620}
        let:
          k: L / L0
        prompt: |
          Molecules in a distant gas cloud act as a thermometer for the background radiation around them. A line that the cloud absorbs at @{L0} nm reaches us at @{L} nm. The background here today is at 2.73 K. What reading does the Big Bang model predict for the cloud?
        choice:
          show: '@{fix(it, 1)} K'
          right: {value: 2.73 * k}
          wrong:
            - value: '2.73'
              why: That is what an unchanging universe would give. We see the cloud as it was before much of the cooling.
            - value: 2.73 / k
              why: That makes the past colder. Expansion cools the radiation, so it used to be hotter.
            - value: 2.73 * (k - 1)
              why: That multiplies by the redshift, which is one less than the stretch factor.
        verify: near((2.9e6 / answer) * L / L0, 2.9e6 / 2.73)
        steps:
          - title: Find how much space has stretched since
            text: |
              The line's wavelength has grown by a factor of $@{L}/@{L0} = @{k}$.
          - title: Apply that to the background radiation
            text: |
              Its waves have been stretched equally. At the cloud they were @{k} times shorter, and a shorter peak means a proportionally higher temperature.
          - title: Scale today's temperature
            text: |
              Readings from real clouds follow this rule.
              $$@{k} \times 2.73 \approx @{fix(2.73 * k, 1)}\ \text{K}$$
        takeaway: The background radiation was hotter in the past by the same factor that its light has been stretched.
      - id: helium-from-neutrons
        title: Predicting the share of helium
        skill: 5
        kind: chain
        variants:
          - {n: 7}
          - {n: 9}
          - {n: 4}
        prompt: |
          In one model of the early universe, there are @{n} protons for every neutron when fusion begins. Every neutron ends up in a helium nucleus, of two protons and two neutrons. Taking protons and neutrons as equally massive, what percent of their total **mass** becomes helium?
        number:
          answer: 200 / (n + 1)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 / (n + 1)
              why: That counts only the neutrons. Each takes a proton into the helium with it.
            - value: 100 / (2 * n - 1)
              why: That is helium's share of the nuclei by number. Each one weighs four times as much as a hydrogen nucleus.
        verify: near((100 - answer / 2) / (answer / 2), n)
        steps:
          - title: Take just enough particles for one helium nucleus
            text: |
              It needs 2 neutrons, and they come with $2 \times @{n} = @{2 * n}$ protons. That is @{2 * n + 2} particles in all.
          - title: Build the nucleus
            text: |
              It uses 4 of the particles. The other @{2 * n - 2} are protons, which remain as hydrogen.
          - title: Compare the masses
            text: |
              Each particle counts equally.
              $$\frac{4}{@{2 * n + 2}} = @{pct(2 / (n + 1), 0)}$$
              The most pristine gas known is about 25% helium, so this model @{n == 7 ? "passes" : "fails"} the test.
        takeaway: The helium in ancient gas records the ratio of neutrons to protons in the first minutes.
      - id: when-acceleration-began
        title: When the expansion began to speed up
        skill: 6
        kind: chain
        variants:
          - {m: 30}
          - {m: 25}
          - {m: 40}
        let:
          q: 2 * (100 - m) / m
        prompt: |
          In a model universe, matter is @{m}% of today's density and dark energy is @{100 - m}%. The density of dark energy never changes. The expansion accelerates whenever the density of matter is less than **twice** that of dark energy. At what redshift did the acceleration begin?
        number:
          answer: cbrt(q) - 1
          decimals: 2
          slips:
            - value: cbrt(q)
              why: That is the stretch factor, which is one more than the redshift.
            - value: cbrt(q / 2) - 1
              why: That is when the two densities were equal. Acceleration began earlier, when matter had twice the density.
            - value: q - 1
              why: That makes density follow length. It follows volume, so a cube root is needed.
        verify: near(1 / (1 + answer), argmin(f(a) = m / a + (100 - m) * a^2, 0.1, 2), 0.0001)
        steps:
          - title: Find how dense matter was at the changeover
            text: |
              Call today's total 100 units. Dark energy always has @{100 - m}, so matter then had @{2 * (100 - m)}. Relative to its present density, that is
              $$\frac{@{2 * (100 - m)}}{@{m}} \approx @{fix(q, 3)}$$
          - title: Turn the density into a stretch factor
            text: |
              Matter's density goes as $(1 + z)^3$, so take the cube root.
              $$1 + z = \sqrt[3]{@{fix(q, 3)}} \approx @{fix(cbrt(q), 2)}$$
          - title: Read off the redshift
            text: |
              Subtracting 1 gives $z \approx @{fix(cbrt(q) - 1, 2)}$. Light from galaxies beyond that left while the expansion was still slowing.
        takeaway: Dark energy took over not by growing denser, but because matter thinned out.
