skills:
  - Tell disk stars from halo stars
  - Classify galaxies by shape, gas and color
  - Weigh a galaxy with an orbit
  - Find dark matter in a rotation curve
  - Measure distances with standard candles
  - Limit a quasar's size from its flickering
lessons:
  - id: anatomy-of-galaxies
    title: The Anatomy of Galaxies
    cards:
      - title: Disk and halo
        text: |
          The Milky Way's **disk** holds gas, dust and stars of many ages. They circle the center together, so they pass the Sun slowly. The round **halo** holds only old stars, on tilted, stretched orbits that carry them through the disk at high speed.

          Astronomers call all elements heavier than helium **metals**. Dying stars add them to the gas, so later generations are born with more. Disk stars have roughly the Sun's share, while halo stars typically have under a tenth of it.
        figures:
          - alt: The Milky Way from the side. A thin disk with a central bulge lies inside a round halo. The Sun is in the disk, about halfway out.
            diagram: |
              height 170
              circle 0,0 6 gray dashed
              ellipse 0,0 5 0.3 blue fill
              ellipse 0,0 1.1 0.8 orange fill
              point 2.7,0 "Sun" above
              text 0,4 "Halo"
              text -3.3,-1.1 "Disk"
              text 0,-1.6 "Bulge"
      - title: Three kinds of galaxy
        text: |
          A **spiral** is a rotating disk with arms, which in a **barred spiral** start from a straight central bar. An **elliptical** is a smooth, rounded swarm of stars on randomly tilted orbits. An **irregular** has no clear shape.

          Stars form from cold gas, which spirals and irregulars have and ellipticals mostly lack. Massive blue stars outshine the rest, and their ultraviolet light makes nearby gas glow. But they die within millions of years, so a galaxy that stops forming stars fades and turns yellow-red.
    problems:
      - id: four-galaxy-sketches
        title: Sorting four galaxies
        skill: 2
        kind: recall
        prompt: |
          Match each sketch to its kind of galaxy.
        figures:
          - alt: P has two arms that start from the ends of a straight central band. Q is a smooth oval. R is a lopsided group of patches. S has two arms that wind out from a round center.
            diagram: |
              ellipse 0,6 1.3 0.3 orange fill
              curve 1.3,6 1.1,7.1 0,7.7 -1.5,7.4 blue thick
              curve -1.3,6 -1.1,4.9 0,4.3 1.5,4.6 blue thick
              text -2.7,6 "P"
              ellipse 6.5,6 1.9 1.2 angle=20 orange fill
              text 9.3,6 "Q"
              curve -1.4,0.6 -0.6,1.6 0.2,1.1 1.2,1.5 0.8,0.3 0,0.2 -0.7,-0.5 closed blue fill
              circle 1.3,-0.5 0.3 blue fill
              circle -1.4,1.9 0.22 blue fill
              text -2.7,0.8 "R"
              circle 6.5,0.8 0.5 orange fill
              curve 7,0.8 6.9,1.5 6.1,1.8 5.2,1 5.4,-0.3 6.7,-1 blue thick
              curve 6,0.8 6.1,0.1 6.9,-0.2 7.8,0.6 7.6,1.9 6.3,2.6 blue thick
              text 9.3,0.8 "S"
        match:
          - left: Galaxy P
            right: Barred spiral
            why: Its arms begin at the ends of a straight bar.
          - left: Galaxy Q
            right: Elliptical
            why: It is smooth and symmetric, with no arms.
          - left: Galaxy R
            right: Irregular
            why: It has neither a center nor any symmetry.
          - left: Galaxy S
            right: Unbarred spiral
            why: Its arms wind all the way in to a round bulge.
        steps:
          - title: Look for arms
            text: |
              Galaxies P and S have them, so both are spirals.
          - title: See where the arms begin
            text: |
              In P they leave the ends of a bar. In S they leave a round center.
          - title: Test the other two for symmetry
            text: |
              The even oval Q is an elliptical, and the patchy R is an irregular.
        takeaway: Classify a galaxy by asking whether it has arms, a bar and a regular outline.
      - id: visitor-from-the-halo
        title: A visitor among the nearby stars
        skill: 1
        prompt: |
          All four of these stars are now close to the Sun. The table gives their colors, their share of metals relative to the Sun's, and their speeds relative to the Sun. Which most likely belongs to the halo?

          | Star | Color | Metals | km/s |
          |---|---|---|---|
          | W | Red | 1.1 | 25 |
          | X | Blue | 1.0 | 120 |
          | Y | Orange | 0.03 | 290 |
          | Z | Yellow | 0.6 | 45 |
        choice:
          right: Star Y
          wrong:
            - text: Star W
              why: Red stars are found in the disk too. This one is rich in metals and keeps pace with the Sun.
            - text: Star X
              why: It is fast, but a blue, metal-rich star formed recently in the disk and was kicked to that speed.
            - text: Star Z
              why: It has fewer metals than the Sun, but well within the disk's range, and it shares the disk's rotation.
        steps:
          - title: Use composition to judge when each formed
            text: |
              Halo stars formed before many metals had been made. Only Y, with 3% of the Sun's share, is that poor in them.
          - title: Use speed to judge its orbit
            text: |
              The Sun circles with the disk at over 200 km/s. A star that does not share this motion passes us at a similar speed, as Y does.
          - title: Explain why it is here
            text: |
              A tilted orbit must cross the disk twice on each circuit. Star Y is only passing through.
        takeaway: A star's composition and motion, not its present position, show where it belongs.
      - id: enriching-the-gas
        title: How iron got into the Sun
        skill: 1
        prompt: |
          The Sun has about a hundred times the share of iron found in some old halo stars. Put the links of the explanation in order.
        order:
          - text: Stars form from nearly metal-free gas
            why: The young galaxy had little but hydrogen and helium.
          - text: The heaviest of them fuse new elements
            why: Fusion needs the hot cores of stars that have already formed.
          - text: Supernovas scatter those elements
            why: The metals stay locked inside until the stars die.
          - text: Enriched clouds collapse in the disk
            why: The debris must mix into the gas before new stars can inherit it.
        steps:
          - title: Ask where a star's surface metals come from
            text: |
              The Sun makes no iron. Its surface shows the makeup of the cloud from which it formed.
          - title: Trace the cloud's iron back
            text: |
              It was made by earlier stars and released when they exploded. Those stars in turn formed from poorer gas.
          - title: Place the halo stars in the story
            text: |
              They are lightweight survivors of the early generations. The Sun formed in the disk after billions of years of enrichment.
        takeaway: A star's metals record how much stellar life and death came before its birth.
      - id: galaxy-from-clues
        title: A galaxy too distant to show its shape
        skill: 2
        kind: chain
        variants:
          - {clues: 'yellow-red light, no glowing gas clouds, and stars that move in all directions with little overall rotation', key: ell}
          - {clues: 'blue light from its outer parts, many glowing gas clouds, a yellow center, and fast, orderly rotation', key: spi}
        prompt: |
          A galaxy is too distant for its shape to be clear. Its spectra show @{clues}. What is it most likely to be?
        choice:
          pick: key
          options:
            - id: ell
              text: An elliptical galaxy
              why: Blue stars and glowing clouds need a supply of cold gas, which ellipticals mostly lack.
            - id: spi
              text: A star-forming spiral
              why: Dust can redden a spiral, but its disk would still rotate in an orderly way.
            - id: irr
              text: A small irregular galaxy
              why: '@{key == "ell" ? "An irregular is disorderly in shape, but it is rich in gas and young blue stars." : "An irregular is blue too, but it rotates slowly and has no old yellow center."}'
            - id: dead
              text: A disk that has lost its gas
              why: '@{key == "ell" ? "That would be red too, but its stars would go on circling in the same direction." : "Without gas, it could have neither glowing clouds nor young blue stars."}'
        steps:
          - title: Use the color and gas to judge star formation
            text: |
              @{key == "ell" ? "There are no blue stars or glowing clouds, so the galaxy stopped forming stars long ago." : "Blue stars and the clouds that they light up are short-lived, so the outer parts are forming stars now."}
          - title: Use the motions to judge the shape
            text: |
              @{key == "ell" ? "Orbits tilted every way fill a rounded volume, not a flat one." : "Fast rotation in one direction means a large, flat disk."}
          - title: Combine the two
            text: |
              @{key == "ell" ? "A rounded swarm of old stars is an elliptical." : "A star-forming disk around an older, yellow bulge is a spiral."}
        takeaway: A galaxy's color tells you about its star formation, and its motions tell you about its shape.
      - id: few-blue-many-red
        title: Which stars light a spiral arm
        skill: 2
        kind: chain
        variants:
          - {N: 5000, B: 9000, l: 0.2}
          - {N: 10000, B: 6000, l: 0.2}
          - {N: 4000, B: 4800, l: 0.3}
        let:
          rest: round(N * l)
        prompt: |
          In a simple model of a spiral arm, there is one massive blue star of @{B} solar luminosities for every @{commas(N)} small, cool stars of @{l} solar luminosities each. The galaxy then loses all its cold gas. By what percent has the arm's starlight fallen a billion years later?
        number:
          answer: 100 * B / (B + rest)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 / (N + 1)
              why: That is the share of the stars that die. Each of them is thousands of times as bright as a survivor.
            - value: 100 * rest / (B + rest)
              why: That is the share of the light that remains.
        verify: near((B + N * l) * (1 - answer / 100), N * l)
        steps:
          - title: Decide which stars are left
            text: |
              Massive stars die within millions of years, and without cold gas none replace them. The small stars hardly change in a billion years.
          - title: Add up the original light
            text: |
              For each blue star, the small ones give $@{commas(N)} \times @{l} = @{rest}$ Suns. The total is $@{B} + @{rest} = @{B + rest}$ Suns.
          - title: Find the share that is lost
            text: |
              All of the blue star's light goes, leaving a faint, red arm.
              $$\frac{@{B}}{@{B + rest}} = @{pct(B / (B + rest), 0)}$$
        takeaway: A few short-lived stars give most of a spiral arm's light, so its color depends on a steady supply of gas.
  - id: weighing-galaxies
    title: Weighing Galaxies
    cards:
      - title: An orbit weighs what is inside it
        text: |
          Treat a galaxy's mass as spread in spheres about its center. A circular orbit then depends only on the mass **inside** it, $M = v^2r/G$.

          Galaxies are measured in kiloparsecs (kpc), each 3260 light-years. With the speed $v$ in km/s and the radius $r$ in kpc, the mass in Suns is
          $$M = 233{,}000\,v^2r$$
          An orbit at 100 km/s and 1 kpc encloses 2.33 billion Suns. Kepler's law also works: $M = a^3/P^2$, in Suns, AU and years.
      - title: Curves that refuse to fall
        text: |
          A **rotation curve** plots orbital speed against radius. Beyond all of the mass, $v^2r$ is constant, so going 4 times as far out halves the speed.

          Real curves stay nearly flat, far past the visible stars. With $v$ constant, the enclosed mass keeps growing in proportion to $r$. The excess over the stars and gas is called **dark matter**. It neither emits nor absorbs light, and it extends far beyond the disk.
        figures:
          - alt: The observed rotation curve rises and then stays flat. The curve expected from visible matter rises and then falls.
            plot: |
              x 0..30 "Radius" bare
              y 0..260 "Speed" bare
              axes height=130
              fn 200*(1 - exp(-x/1.6)) "Observed" at=20 above
              fn 200*(1 - exp(-x/1.6))/(1 + (x/7)^4)^0.125 "Visible matter only" dashed at=19 below
    problems:
      - id: mass-inside-an-orbit
        title: The mass inside a star's orbit
        skill: 3
        variants:
          - {v: 230, r: 8}
          - {v: 150, r: 6}
          - {v: 260, r: 15}
        prompt: |
          A star circles its galaxy at @{v} km/s, at @{r} kpc from the center. What mass lies inside its orbit? In these units, $1/G$ is 233,000 solar masses per kpc per (km/s)².
        number:
          answer: 233000 * v^2 * r / 1e9
          significant: 3
          unit: billion Suns
          slips:
            - value: 233000 * v * r / 1e9
              why: That leaves the speed unsquared.
            - value: 233000 * v^2 * r^2 / 1e9
              why: That squares the radius too. One power of it cancels against the acceleration $v^2/r$.
        verify: near((1000 * v)^2 / (r * 3.086e19), 6.674e-11 * answer * 1.989e39 / (r * 3.086e19)^2, 0.005)
        steps:
          - title: Let gravity supply the turning
            text: |
              A circular orbit needs an acceleration $v^2/r$, and gravity gives $GM/r^2$. Setting them equal leaves $M = v^2r/G$.
          - title: Combine the speed and the radius
            text: |
              They are already in the units that the constant needs.
              $$@{v}^2 \times @{r} = @{commas(v^2 * r)}$$
          - title: Convert to solar masses
            text: |
              Multiplying by 233,000 gives $@{sci(233000 * v^2 * r, 3)}$, or @{sig(233000 * v^2 * r / 1e9, 3)} billion Suns. Matter outside the orbit is not counted.
        takeaway: The speed and radius of one orbit give all the mass inside it.
      - id: three-rotation-curves
        title: What three curves say about mass
        skill: 4
        prompt: |
          The graph shows orbital speeds in three systems. Match each curve to the way that the enclosed mass changes over the range shown.
        figures:
          - alt: Curve P is flat. Curve Q rises in proportion to radius. Curve R falls, halving between radius 1 and radius 4.
            plot: |
              x 0..4.5 "Radius" step=1
              y 0..5 "Speed" step=1
              fn 3 on=1..4 blue
              fn x on=1..4 orange
              fn 4/sqrt(x) on=1..4 green
              text 4.25,3 "P"
              text 4.25,4 "Q"
              text 4.25,2 "R"
        match:
          - left: Curve P
            right: Grows in proportion to radius
            why: With the speed fixed, $v^2r$ follows the radius.
          - left: Curve Q
            right: Grows as the cube of radius
            why: The speed follows the radius, so $v^2r$ holds three factors of it.
          - left: Curve R
            right: Stays the same
            why: Four times the radius and half the speed leave $v^2r$ unchanged.
        verify: 3^2 * 4 / 3^2 == 4 and 4^2 * 4 == 4^3 and 2^2 * 4 == 4^2
        steps:
          - title: Choose a measure of the enclosed mass
            text: |
              It is proportional to $v^2r$, so compare that product at radius 1 and radius 4.
          - title: Read both ends of each curve
            text: |
              Square each speed, and multiply by its radius.

              | Curve | At 1 | At 4 |
              |---|---|---|
              | P | 9 | 36 |
              | Q | 1 | 64 |
              | R | 16 | 16 |
          - title: Compare the growth with that of the radius
            text: |
              The mass grows 4 times for P, as in a galaxy's outskirts, and $4^3$ times for Q. It does not grow for R, as in the solar system.
        takeaway: A flat rotation curve means growing mass, and constant mass gives a falling curve.
      - id: speed-without-dark-matter
        title: The speed that starlight predicts
        skill: 4
        variants:
          - {v: 210, r: 12, R: 27}
          - {v: 180, r: 16, R: 25}
          - {v: 120, r: 9, R: 16}
        let:
          w: round(v * sqrt(r / R), 6)
        prompt: |
          Nearly all of a galaxy's stars and gas lie within @{r} kpc of its center, where the orbital speed is @{v} km/s. If there were no other matter beyond that radius, how fast would a lone cloud orbit at @{R} kpc? Treat the mass as spherical.
        choice:
          show: '@{fix(it, 0)} km/s'
          right: {value: w}
          wrong:
            - value: v
              why: An unchanged speed is what is usually observed, but it needs more mass inside the larger orbit.
            - value: v * r / R
              why: That keeps speed times radius constant. It is the square of the speed that falls in proportion.
            - value: v * R / r
              why: That turns the galaxy like a solid wheel. Each cloud follows its own orbit.
        verify: near((answer^2 / R) / (v^2 / r), (r / R)^2)
        steps:
          - title: Compare the masses inside the two orbits
            text: |
              By assumption they are equal, so $v^2r$ is the same for both.
              $$v^2 \times @{R} = @{v}^2 \times @{r}$$
          - title: Solve for the outer speed
            text: |
              Divide by @{R}, and take the square root.
              $$v = @{v}\sqrt{\frac{@{r}}{@{R}}} = @{w}\ \text{km/s}$$
          - title: Compare with real galaxies
            text: |
              Such clouds are found to keep nearly the full @{v} km/s. So the assumption fails, and there is unseen mass between the orbits.
        takeaway: Outside all of the mass, orbital speed falls as one over the square root of the radius.
      - id: mass-from-galactic-year
        title: A galaxy weighed with Kepler's law
        skill: 3
        kind: chain
        variants:
          - {r: 26000, P: 220}
          - {r: 40000, P: 330}
          - {r: 15000, P: 140}
        let:
          a: r * 63200
          M: a^3 / (P * 1e6)^2
        prompt: |
          A star @{commas(r)} light-years from the center of the Milky Way takes @{P} million years to complete a circular orbit. Estimate the mass inside that orbit. One light-year is 63,200 AU.
        number:
          answer: M / 1e9
          significant: 2
          unit: billion Suns
          slips:
            - value: M * 1000
              why: That leaves the period in millions of years. Kepler's law needs years.
            - value: a^3 / (P * 1e6) / 1e9
              why: That divides by the period without squaring it.
        verify: R = r * 9.461e15; v = 2 * pi * R / (P * 3.156e13); near(answer * 1.989e39, v^2 * R / 6.674e-11, 0.005)
        steps:
          - title: Choose units that compare the orbit with Earth's
            text: |
              In AU and years, $a^3/P^2$ gives the mass in Suns. The period is $@{sci(P * 1e6, 2)}$ years.
          - title: Convert the radius
            text: |
              In AU, it is
              $$@{commas(r)} \times 63{,}200 \approx @{sci(a, 3)}$$
          - title: Apply Kepler's law
            text: |
              The matter inside the orbit acts as one central body.
              $$\frac{(@{sci(a, 4)})^3}{(@{sci(P * 1e6, 2)})^2} \approx @{sci(M, 2)}$$
              That is about @{sig(M / 1e9, 2)} billion Suns.
        takeaway: The law that weighs the Sun with a planet also weighs a galaxy with a star.
      - id: dark-fraction
        title: How much of a galaxy is dark
        skill: 4
        kind: chain
        variants:
          - {v: 200, r: 30, S: 56}
          - {v: 150, r: 20, S: 26}
          - {v: 250, r: 25, S: 110}
        let:
          M: 233000 * v^2 * r / 1e9
        prompt: |
          The graph shows a galaxy's rotation curve. Its stars and gas within @{r} kpc total @{S} billion solar masses. What percent of the mass inside that radius is dark matter? The enclosed mass in Suns is $233{,}000\,v^2r$, with $v$ in km/s and $r$ in kpc.
        figures:
          - alt: The speed rises to @{v} km/s within about 8 kpc, and stays there out to 30 kpc.
            plot: |
              x 0..30 "Radius (kpc)" step=5
              y 0..300 "Speed (km/s)" step=50
              axes height=150
              fn @{v}*(1 - exp(-x/1.6))
        number:
          answer: 100 * (1 - S / M)
          decimals: 0
          unit: '%'
          slips:
            - value: 100 * S / M
              why: That is the share in stars and gas.
            - value: 100 * (M - S) / S
              why: That compares the dark matter with the visible matter, not with the total.
        verify: near(sqrt(S * 1e9 / (1 - answer / 100) / (233000 * r)), v)
        steps:
          - title: Weigh everything inside the radius
            text: |
              The graph gives @{v} km/s at @{r} kpc. So the mass is $233{,}000 \times @{v}^2 \times @{r}$ Suns, or @{fix(M, 1)} billion.
          - title: Remove what can be seen
            text: |
              Gravity counts both kinds of matter. In billions of Suns, the dark part is
              $$@{fix(M, 1)} - @{S} = @{fix(M - S, 1)}$$
          - title: Express it as a share of the whole
            text: |
              Divide by the total found from the orbit.
              $$\frac{@{fix(M - S, 1)}}{@{fix(M, 1)}} \approx @{pct(1 - S / M, 0)}$$
        takeaway: Dark matter is the mass that orbits demand, minus the mass that can be seen.
  - id: candles-and-quasars
    title: Candles and Quasars
    cards:
      - title: Lights of known power
        text: |
          A **standard candle** is an object whose luminosity is known. Its apparent brightness falls with the square of distance, so a twin that looks 25 times as faint is 5 times as far. Dust also dims it, and must be allowed for.

          A **Cepheid** is a pulsating star whose period reveals its luminosity: slower ones are brighter. **Type Ia supernovas** peak at nearly equal luminosities and can be seen much farther. Galaxy distances are given in megaparsecs (Mpc), each a million parsecs or 1000 kpc.
      - title: Quick flickers mean a small source
        text: |
          A **quasar** is gas blazing as it falls toward a giant black hole in a galaxy's center. Even if a whole source brightened at once, light from its far side would reach us later than light from its near side, smearing out the change.

          So a source that varies greatly in a time $t$ can be no wider than about $ct$. A change within a year means at most a light-year across. Light crosses one astronomical unit (AU) in 500 s.
    problems:
      - id: twin-supernovas
        title: Two supernovas of the same kind
        skill: 5
        variants:
          - {d: 15, k: 400}
          - {d: 20, k: 144}
          - {d: 7, k: 900}
        prompt: |
          A Type Ia supernova in a galaxy @{d} Mpc away looks @{k} times as bright at its peak as one in a second galaxy. Ignoring dust and cosmic expansion, how far away is the second galaxy?
        number:
          answer: d * sqrt(k)
          unit: Mpc
          slips:
            - value: d * k
              why: That makes brightness fall in proportion to distance. It falls with the square.
            - value: d / sqrt(k)
              why: That puts the fainter supernova closer.
        verify: near((1 / (4 * pi * d^2)) / (1 / (4 * pi * answer^2)), k)
        steps:
          - title: Decide why the two look different
            text: |
              They have the same true luminosity, so the whole factor of @{k} is due to distance.
          - title: Turn the brightness ratio into a distance ratio
            text: |
              Light spreads over an area that grows as distance squared. The second is $\sqrt{@{k}} = @{sqrt(k)}$ times as far.
          - title: Scale the known distance
            text: |
              The nearer galaxy sets the scale.
              $$@{sqrt(k)} \times @{d} = @{d * sqrt(k)}\ \text{Mpc}$$
        takeaway: For equal candles, the distance ratio is the square root of the brightness ratio.
      - id: size-from-flicker
        title: The largest that a flickering source can be
        skill: 6
        variants:
          - {t0: 10, t: 15}
          - {t0: 15, t: 10}
          - {t0: 10, t: 20}
        prompt: |
          The graph shows a quasar's X-ray brightness, with time as measured at the quasar. From the time that the rise takes, what is the greatest width of the region that brightened? Light crosses 1 AU in 500 s.
        figures:
          - alt: The brightness is steady until @{t0} hours, triples by @{t0 + t} hours, and is then steady again.
            plot: |
              x 0..40 "Hours" step=5
              y 0..4 "Brightness" step=1
              axes height=120
              line 0,1 @{t0},1 @{t0 + t},3 40,3
        number:
          answer: t * 3600 / 500
          unit: AU
          slips:
            - value: (t0 + t) * 3600 / 500
              why: That counts from the start of the graph. The rise begins only at @{t0} hours.
            - value: t * 60 / 500
              why: That turns the hours into minutes, but the 500 is in seconds.
        verify: near(answer * 1.5e11 / 3e8 / 3600, t)
        steps:
          - title: Read how long the change takes
            text: |
              It runs from @{t0} to @{t0 + t} hours, so it lasts @{t} hours, or @{commas(3600 * t)} s.
          - title: Link that time to a size
            text: |
              If light took longer than this to cross the region, the delay from its far side would stretch the rise beyond what we see.
          - title: Find how far light goes in that time
            text: |
              Each 500 s is one AU.
              $$\frac{@{commas(3600 * t)}}{500} = @{t * 3600 / 500}\ \text{AU}$$
        takeaway: A source cannot be much wider than the distance that light travels while it changes.
      - id: rank-quasar-regions
        title: Mapping a quasar by its changes
        skill: 6
        prompt: |
          A quasar's X-rays can double in 3 hours, but its infrared light takes at least a year to change. What can be concluded from these times alone?
        choice:
          right: The X-ray source is at most light-hours across
          wrong:
            - text: The infrared source is at least a light-year across
              why: It may be, but a small source can also change slowly. The time gives only an upper limit.
            - text: The X-rays travel to us faster than the infrared
              why: All light crosses space at the same speed, and a delay would not alter how fast it varies.
            - text: The whole quasar is at most light-hours across
              why: The limit applies only to the region that gives off the rapidly changing light.
        steps:
          - title: State which way the argument runs
            text: |
              A large source cannot change quickly. But nothing forces a small source to change quickly, so a time sets only a greatest size.
          - title: Apply it to each kind of light
            text: |
              The X-rays come from a region no more than about 3 light-hours wide. The slow infrared changes set no least size.
          - title: Check what each limit covers
            text: |
              The two kinds of light may come from different places, so the X-ray limit says nothing about the rest of the quasar.
        takeaway: Fast variation proves that a source is small, but slow variation does not prove that it is large.
      - id: cepheid-distance
        title: Two Cepheids with different periods
        skill: 5
        kind: chain
        variants:
          - {P: 30, L: 9, k: 400}
          - {P: 14, L: 4, k: 625}
          - {P: 50, L: 16, k: 1600}
        let:
          q: sqrt(L * k)
        prompt: |
          A Cepheid with a 4-day period is 50 kpc away. It looks @{k} times as bright as a Cepheid with a @{P}-day period in another galaxy. Ignoring dust, how far away is that galaxy?

          | Period (days) | Luminosity (Suns) |
          |---|---|
          | 4 | 1000 |
          | 14 | 4000 |
          | 30 | 9000 |
          | 50 | 16,000 |
        number:
          answer: 50 * q
          unit: kpc
          slips:
            - value: 50 * sqrt(k)
              why: That treats the two as equally luminous. The slower Cepheid is brighter, so it must be farther still.
            - value: 50 * L * k
              why: That scales the distance by the whole dimming factor, and not by its square root.
            - value: 50 * sqrt(k / L)
              why: That brings the more luminous star closer. To look so faint, it has to be farther away.
        verify: near((1000 / 50^2) / (1000 * L / answer^2), k)
        steps:
          - title: Compare the true luminosities
            text: |
              From the periods, the distant Cepheid is $@{1000 * L}/1000 = @{L}$ times as luminous.
          - title: Find the dimming due to distance
            text: |
              At 50 kpc it would look @{L} times as bright as the near one, yet it looks $1/@{k}$ as bright. Distance has dimmed it by $@{L} \times @{k} = @{commas(L * k)}$.
          - title: Undo the inverse square
            text: |
              It is $\sqrt{@{commas(L * k)}} = @{q}$ times as far away.
              $$@{q} \times 50 = @{50 * q}\ \text{kpc}$$
        takeaway: Use a Cepheid's period to fix its luminosity before you read anything from its brightness.
      - id: candle-behind-dust
        title: Correcting a distance for dust
        skill: 5
        kind: chain
        variants:
          - {d: 50, p: 36}
          - {d: 80, p: 19}
          - {d: 120, p: 64}
        let:
          f: round(1 - p / 100, 4)
          s: round(sqrt(f), 4)
        prompt: |
          From a supernova's brightness, an astronomer puts its galaxy at @{d} Mpc. She then learns that dust had blocked @{p}% of its light. What is the corrected distance?
        choice:
          show: '@{fix(it, 0)} Mpc'
          right: {value: d * s}
          wrong:
            - value: d / s
              why: That moves the galaxy outward. Some of the faintness blamed on distance was due to dust, so it is nearer.
            - value: d * f
              why: That changes the distance by the same factor as the brightness, without the square root.
            - value: d * sqrt(p / 100)
              why: That uses the share of the light that was blocked, in place of the share that got through.
        verify: near((1 - p / 100) / answer^2, 1 / d^2)
        steps:
          - title: Find how much light got through
            text: |
              She saw $100\% - @{p}\% = @{100 - p}\%$ of the brightness that a clear view would give.
          - title: Describe that brightness in two ways
            text: |
              A dimmed candle at the true distance $d$ looks like a clear one at @{d} Mpc.
              $$\frac{@{f}}{d^2} = \frac{1}{@{d}^2}$$
          - title: Solve for the true distance
            text: |
              Cross-multiply, and take the square root.
              $$d = @{d}\sqrt{@{f}} = @{round(d * s, 4)}\ \text{Mpc}$$
        takeaway: Overlooked dust makes a standard candle seem farther away than it is.
