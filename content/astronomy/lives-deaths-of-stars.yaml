skills:
  - Follow a Sun-like star from birth to death
  - Estimate how long a star's hydrogen lasts
  - Date a cluster from its turnoff
  - Follow a massive star's core to a supernova
  - Predict the remnant that a star leaves
  - Size the event horizon of a black hole
lessons:
  - id: a-stars-life
    title: The Life of a Star
    cards:
      - title: The life of a Sun-like star
        text: |
          A contracting **protostar** heats up until hydrogen fuses in its core, and it joins the **main sequence**. When that fuel is gone, the helium core shrinks and heats. Hydrogen fuses furiously in a shell around it, and the star swells into a cool, luminous **red giant**.

          The core then fuses helium into carbon and oxygen. When the helium is gone, the star swells again and sheds its outer layers as a **planetary nebula**. The bare core, a hot but dim **white dwarf**, slowly cools.
      - title: Heavy stars die young
        text: |
          A star's main-sequence lifetime is its fuel divided by its rate of use. Fuel goes with mass $M$, and the rate with luminosity $L$, both in Suns. In billions of years,
          $$t = 10 \times \frac{M}{L}$$
          Luminosity climbs steeply with mass, roughly as $L = M^{3.5}$, so $t = 10/M^{2.5}$. A star of 2 solar masses shines as about 11 Suns and lasts only about 1.8 billion years.
        figures:
          - alt: Lifetime falls steeply with mass, from 10 billion years at 1 solar mass to 1.8 billion at 2 and 0.6 billion at 3.
            plot: |
              x 0..4 "Mass (Suns)" step=1
              y 0..12 "Lifetime (billion years)" step=2
              axes height=130
              fn 10/x^2.5 on=0.8..4
              point 1,10 "Sun" right
    problems:
      - id: stages-of-the-sun
        title: The Sun from start to finish
        skill: 1
        kind: recall
        prompt: |
          Put these stages in the life of a Sun-like star in order.
        order:
          - text: Contraction alone heats the star
            why: Fusion cannot begin until the center is hot enough.
          - text: Hydrogen fuses in the core
            why: Hydrogen ignites at a lower temperature than helium.
          - text: Hydrogen fuses around an idle helium core
            why: The core has used up its hydrogen, but is still too cool to fuse helium.
          - text: Helium fuses in the core
            why: The idle core has shrunk and heated to about 100 million K.
          - text: A bare carbon and oxygen core cools
            why: The star is too light to ignite the products of helium fusion.
        steps:
          - title: Find what drives each change
            text: |
              Whenever the core has no fusion to support it, it contracts and gets hotter. The first such contraction ends when hydrogen ignites.
          - title: Follow the core when its hydrogen runs out
            text: |
              It contracts again. That heats the hydrogen just outside it to fusion well before the helium inside can ignite.
          - title: See why the cycle stops
            text: |
              Helium fusion leaves carbon and oxygen. This core stops shrinking before it is hot enough to fuse them, and is left to cool.
        takeaway: Each time a core runs out of fuel, it shrinks and heats until something stops it.
      - id: fuel-over-rate
        title: A lifetime from mass and luminosity
        skill: 2
        variants:
          - {M: 3, L: 60}
          - {M: 6, L: 1000}
          - {M: 12, L: 8000}
        prompt: |
          A main-sequence star has @{M} times the Sun's mass and @{L} times its luminosity. The Sun's main-sequence life is 10 billion years. If both fuse the same fraction of their mass, how long is this star's?
        number:
          answer: 10000 * M / L
          unit: million years
          slips:
            - value: 10000 * M
              why: That counts the extra fuel but not how much faster it is used.
            - value: 10000 / L
              why: That counts the faster use, but the star also has @{M} times the fuel.
            - value: 10 * M / L
              why: That is the lifetime in billions of years.
        verify: near(integrate(f(t) = L / 10000, 0, answer), M)
        steps:
          - title: Allow for the larger fuel supply
            text: |
              At the Sun's rate, @{M} times the fuel would last $@{M} \times 10 = @{10 * M}$ billion years.
          - title: Allow for the faster use
            text: |
              All of the star's light comes from that fuel, so it is spent @{L} times as fast.
              $$\frac{@{10 * M}}{@{L}} = @{10 * M / L}\ \text{billion years}$$
          - title: Change to millions of years
            text: |
              A billion is a thousand million, so the star lasts @{10000 * M / L} million years.
        takeaway: A massive star has more fuel, but it spends that fuel so fast that it dies sooner.
      - id: track-of-the-sun
        title: Three points on a star's track
        skill: 1
        kind: chain
        prompt: |
          This simplified track shows how a Sun-like star moves on the H-R diagram as it ages. Match each point to the source of the star's light there.
        figures:
          - alt: Point Q is at 5800 K and 1 Sun. Point R is at 3700 K and 500 Suns. Point P is at 15,000 K and 0.007 Suns.
            plot: |
              x 150000..2500 "Temperature (K)" log ticks=100000,30000,10000,3000
              y 0.0001..100000 "Luminosity (Suns)" log ticks=0.0001,0.01,1,100,10000
              axes height=180
              line 5800,1 4900,2.5 3700,500 3100,3000 90000,3000 110000,100 50000,1 15000,0.007 8000,0.0006 gray dashed
              point 5800,1 "Q" left
              point 3700,500 "R" left
              point 15000,0.007 "P" above-right
        match:
          - left: Point P
            right: Stored heat, with no fusion
            why: A hot but very dim star is a white dwarf, which only cools.
          - left: Point Q
            right: Hydrogen fusion in the core
            why: It has the Sun's present temperature and luminosity, on the main sequence.
          - left: Point R
            right: Fusion in a shell around the core
            why: A cool, very luminous star is a red giant, whose core has no hydrogen left.
        steps:
          - title: Find the point that looks like today's Sun
            text: |
              Point Q is near 6000 K and has a luminosity of 1. This is the main sequence, where the core fuses hydrogen.
          - title: Judge the star's size at the other two
            text: |
              At R it is cooler but hundreds of times as luminous, so it is huge. At P it is hotter but very dim, so it is tiny.
          - title: Match each size to a stage
            text: |
              Shell fusion is what swells a star into a red giant, R. The tiny P is the leftover core, a white dwarf with no fusion at all.
        takeaway: A star's place on the H-R diagram reveals what is happening deep inside it.
      - id: heaviest-star-for-life
        title: Stars that last long enough
        skill: 2
        kind: chain
        variants:
          - {t: 4}
          - {t: 0.5}
          - {t: 2.5}
        let:
          k: 10 / t
        prompt: |
          A search for life will target stars that stay on the main sequence for at least @{t} billion years. The Sun stays for 10 billion. Take luminosity as proportional to $M^{3.5}$, and fuel as proportional to the mass $M$. What is the greatest mass worth targeting?
        number:
          answer: k^0.4
          decimals: 2
          unit: solar masses
          slips:
            - value: k^(1 / 3.5)
              why: That leaves out the heavier star's extra fuel, which lowers the power from 3.5 to 2.5.
            - value: k
              why: That makes lifetime inversely proportional to mass. It falls much faster than that.
            - value: k^(-0.4)
              why: That inverts the ratio. A star lighter than the Sun lasts longer than it.
        verify: near(answer^3.5 * t, 10 * answer)
        steps:
          - title: Write the lifetime in terms of mass alone
            text: |
              Divide the fuel by the luminosity. In billions of years,
              $$t = 10 \times \frac{M}{M^{3.5}} = \frac{10}{M^{2.5}}$$
          - title: Set it to the shortest life allowed
            text: |
              Heavier stars die sooner, so the limit on time gives the limit on mass.
              $$M^{2.5} = \frac{10}{@{t}} = @{k}$$
          - title: Undo the power
            text: |
              Raise both sides to $1/2.5$, which is 0.4.
              $$M = @{k}^{0.4} \approx @{fix(k^0.4, 2)}$$
        takeaway: A small increase in mass brings a large cut in lifetime.
      - id: lighter-star-older
        title: A pair that seems out of order
        skill: 2
        kind: chain
        prompt: |
          Two stars formed together and orbit very close to each other. One has 3.2 solar masses and is on the main sequence. The other has 0.7 solar masses and is already swelling into a giant. What best explains this?
        choice:
          right: The giant was once the heavier, and lost gas to its partner
          wrong:
            - text: The giant began with less fuel, so it ran out of fuel sooner
              why: A light star uses its fuel so slowly that one born with 0.7 solar masses would last longer than the universe has so far existed.
            - text: The heavier star has already been a giant and has shrunk back
              why: A star becomes a giant when its core hydrogen is gone, so it cannot simply resume its old life.
            - text: The giant has turned most of its original mass into light
              why: Fusion converts less than 1% of the fuel's mass, far too little to matter here.
        steps:
          - title: Predict what two unchanging stars would do
            text: |
              With $t = 10/M^{2.5}$, they would last about 0.5 and 24 billion years. The heavier should have left the main sequence first.
          - title: Find the assumption that can give way
            text: |
              Their ages are equal, so the one that aged faster must have been born the heavier. Their masses must have changed.
          - title: Find a way to move the mass
            text: |
              As that star swelled, its outer layers came within its close partner's pull and flowed across. The partner is now the heavier.
        takeaway: Mass at birth sets the pace of a star's life, but a close companion can change the mass later.
  - id: clusters-and-supernovas
    title: Clusters and Supernovas
    cards:
      - title: A cluster is a clock
        text: |
          The stars of a cluster form together. The hottest, most massive ones leave the main sequence first, so it wears away from the top. The hottest point still occupied is the **turnoff**, and the cluster's age equals the lifetime of the stars there.

          With mass and luminosity in Suns, that lifetime is about $10M/L$, or $10/M^{2.5}$, billion years. A cluster whose turnoff stars are like the Sun is 10 billion years old.
      - title: Ash becomes fuel
        text: |
          In a star above about 8 solar masses, each spent core shrinks and heats until its ash ignites. Nuclei with more charge repel harder and need more heat. The main fuels are hydrogen, helium, carbon, neon, oxygen and silicon, and the later ones run out far faster than hydrogen did. Earlier fuels go on burning in shells farther out.

          Silicon fusion makes iron, and fusing iron **absorbs** energy. The iron core grows until it collapses, in under a second. Its rebound, aided by a flood of neutrinos, blasts the star apart as a **supernova**.
    problems:
      - id: rank-clusters
        title: Four clusters by age
        skill: 3
        prompt: |
          Each description gives the hottest main-sequence stars left in a large cluster. Order the clusters by age, youngest first.
        order:
          - text: Blue stars, far hotter than the Sun
            why: Such massive stars last only millions of years, so they formed recently.
          - text: White stars of twice the Sun's mass
            why: The blue stars have died, but stars that last under 2 billion years remain.
          - text: Stars a little more massive than the Sun
            why: It takes several billion years for the turnoff to get this low.
          - text: Stars a little less massive than the Sun
            why: Even stars like the Sun have finished, which takes about 10 billion years.
        steps:
          - title: Ask what the missing stars tell you
            text: |
              A large cluster starts with stars of all masses. Those above its turnoff have had time to use up their core hydrogen.
          - title: Rank the surviving stars by mass
            text: |
              On the main sequence, hotter means more massive. So the blue stars are the heaviest, followed by the white ones and the two groups near the Sun's mass.
          - title: Turn mass into time
            text: |
              Heavy stars die first, so the lighter a cluster's turnoff stars, the older it is.
        takeaway: The cooler and lighter a cluster's turnoff stars, the older the cluster.
      - id: shells-of-a-supergiant
        title: Inside a star about to explode
        skill: 4
        prompt: |
          The diagram shows four of the layers of a massive star on its last day. Others are left out, and it is not to scale. Match each layer to the material that it is rich in.
        figures:
          - alt: Four nested layers. From the center outward, they are W, X, Y and Z.
            diagram: |
              height 150
              sector 0,0 10 0..65 red fill
              arc 0,0 3 0..65
              arc 0,0 5.3 0..65
              arc 0,0 7.6 0..65
              text 1.9<32 "W"
              text 4.15<32 "X"
              text 6.45<32 "Y"
              text 8.8<32 "Z"
        match:
          - left: Layer W
            right: Iron
            why: The center has been through every stage of fusion.
          - left: Layer X
            right: Carbon and oxygen
            why: Its helium has fused, but it has not been hot enough to go further.
          - left: Layer Y
            right: Helium
            why: It has been hot enough to fuse only its hydrogen.
          - left: Layer Z
            right: Hydrogen
            why: The cool envelope is still made of the star's original gas.
        steps:
          - title: Ask how the temperature changes with depth
            text: |
              It rises toward the center, so deeper layers have passed through more stages of fusion.
          - title: List the materials in the order that they are made
            text: |
              Hydrogen makes helium, and helium makes carbon and oxygen. Several more stages end in iron.
          - title: Lay that order from the outside in
            text: |
              Layer Z is unburned hydrogen, Y is helium, X is carbon and oxygen, and W is iron.
        takeaway: Going inward through a massive star retraces the history of its core.
      - id: age-from-turnoff
        title: Reading a cluster's age
        skill: 3
        kind: chain
        variants:
          - {T: 9000, L: 20, M: 2, pts: '6000,1.2 7000,4 8000,10 9000,20'}
          - {T: 12000, L: 100, M: 3, pts: '6000,1.2 7000,4 8000,10 9000,20 10500,48 12000,100'}
          - {T: 7000, L: 4, M: 1.4, pts: '6000,1.2 6500,2.3 7000,4'}
        prompt: |
          The H-R diagram shows a cluster, and the table describes main-sequence stars, in solar units. The Sun's main-sequence life is 10 billion years. Taking lifetime as proportional to mass over luminosity, how old is the cluster?

          | Temperature | Mass | Luminosity |
          |---|---|---|
          | 12,000 K | 3 | 100 |
          | 9000 K | 2 | 20 |
          | 7000 K | 1.4 | 4 |
          | 4000 K | 0.6 | 0.1 |
        figures:
          - alt: The cluster's main sequence runs from 4000 K up to @{T} K and stops. A few luminous stars lie apart from it, below 5000 K.
            plot: |
              x 14000..3500 "Temperature (K)" log ticks=12000,9000,7000,4000
              y 0.01..1000 "Luminosity (Suns)" log
              scatter 4000,0.1 4400,0.18 4900,0.35 5400,0.65 @{pts} 4900,@{2 * L + 15} 4600,@{3 * L + 45} 4200,@{4 * L + 160}
        number:
          answer: 10 * M / L
          decimals: 1
          tolerance: 0.05
          unit: billion years
          slips:
            - value: '60'
              why: That is the lifetime of the faintest stars, which have used only a little of it.
            - value: 10 / L
              why: That gives the turnoff stars only the Sun's supply of fuel.
        verify: near(integrate(f(t) = L / 10, 0, answer), M)
        steps:
          - title: Find where the main sequence ends
            text: |
              The diagonal band stops at @{T} K. The few bright stars at the upper right are giants that have already left it.
          - title: Look up the stars at that point
            text: |
              They have @{M} times the Sun's fuel, and they use it @{L} times as fast.
          - title: Find their lifetime
            text: |
              They are just running out, so their lifetime is the cluster's age.
              $$10 \times \frac{@{M}}{@{L}} = @{fix(10 * M / L, 1)}\ \text{billion years}$$
        takeaway: A cluster is as old as the lifetime of the stars at its turnoff.
      - id: road-to-collapse
        title: The last stages of a massive star
        skill: 4
        prompt: |
          Order these events at the center of a star of 20 solar masses.
        order:
          - text: Carbon ignites
            why: Of the three fuels listed, its nuclei have the least charge.
          - text: Oxygen ignites
            why: Its nuclei repel harder, so the core must first shrink and heat further.
          - text: Silicon ignites
            why: Silicon is the ash of oxygen fusion.
          - text: The core collapses in under a second
            why: Silicon leaves iron, which can release no energy to hold the core up.
          - text: A shock wave is launched outward
            why: It forms when the collapsing core stiffens and rebounds.
        steps:
          - title: Rank the fuels by how hard they are to ignite
            text: |
              Carbon, oxygen and silicon nuclei hold 6, 8 and 14 protons. More charge needs a higher temperature, and the core keeps getting hotter.
          - title: See what the last fuel leaves
            text: |
              Silicon fusion builds iron, whose nuclei are so tightly bound that fusing them gives no energy. The growing core can no longer resist its own weight.
          - title: Connect the collapse to the explosion
            text: |
              The fall stops abruptly when the core is as dense as a nucleus. That rebound starts the shock, so the implosion comes before the explosion.
        takeaway: A massive star explodes because its iron core first falls inward.
      - id: time-left-in-a-cluster
        title: The time that a cluster star has left
        skill: 3
        kind: chain
        variants:
          - {A: 2.0, B: 1.5}
          - {A: 1.6, B: 1.2}
          - {A: 3.0, B: 1.3}
        let:
          age: 10 / A^2.5
          life: 10 / B^2.5
        prompt: |
          Stars of @{A} solar masses are just leaving a cluster's main sequence. How much **longer** will a star of @{B} solar masses in this cluster stay on it? Take the lifetime of a star of $M$ solar masses as $10/M^{2.5}$ billion years.
        number:
          answer: life - age
          decimals: 1
          unit: billion years
          slips:
            - value: life
              why: That is its whole lifetime, but it is already as old as the cluster.
            - value: 10 / (A - B)^2.5
              why: That subtracts the masses. Find each lifetime first, and subtract those.
        verify: near((10 / (10 / A^2.5 + answer))^0.4, B)
        steps:
          - title: Date the cluster
            text: |
              Its age is the lifetime of the turnoff stars.
              $$\frac{10}{@{A}^{2.5}} \approx @{fix(age, 2)}\ \text{billion years}$$
          - title: Find the lighter star's whole lifetime
            text: |
              It burns more slowly, so it lasts longer.
              $$\frac{10}{@{B}^{2.5}} \approx @{fix(life, 2)}\ \text{billion years}$$
          - title: Take off the part already lived
            text: |
              It was born with the rest of the cluster, so it has $@{fix(life, 2)} - @{fix(age, 2)} \approx @{fix(life - age, 1)}$ billion years to go.
        takeaway: The turnoff gives the age of every star in a cluster, including those that look unchanged.
  - id: what-is-left
    title: What Is Left Behind
    cards:
      - title: Three kinds of remnant
        text: |
          What a dead star becomes depends on the mass **left** in its core, which is far less than its mass at birth.

          | Core (solar masses) | Remnant |
          |---|---|
          | Under 1.4 | White dwarf |
          | 1.4 to about 2.5 | Neutron star |
          | More | Black hole |

          Tightly packed electrons hold up an Earth-sized white dwarf, and packed neutrons hold up a city-sized neutron star. Stars born under about 8 solar masses leave white dwarfs. A carbon-rich white dwarf that is later fed up to the limit ignites and blows apart, as a **Type Ia supernova**.
      - title: The point of no return
        text: |
          Nothing, not even light, escapes from inside a black hole's **event horizon**. For a hole that is not spinning, its radius is the **Schwarzschild radius**.
          $$R = \frac{2GM}{c^2}$$
          That is about 3 km for each solar mass, so a hole of 4 solar masses has a radius of 12 km. Far outside the horizon, a black hole pulls just like any other object of the same mass.
    problems:
      - id: horizon-width
        title: The radius of a black hole
        skill: 6
        variants:
          - {M: 21}
          - {M: 9}
          - {M: 33}
        let:
          R: 2 * 6.67e-11 * M * 2e30 / 9e16
        prompt: |
          A black hole that is not spinning has @{M} times the Sun's mass of $2.0 \times 10^{30}$ kg. What is the radius of its event horizon? In SI units, $G = 6.67 \times 10^{-11}$ and $c = 3.0 \times 10^8$.
        number:
          answer: R / 1000
          decimals: 0
          tolerance: 1.5
          unit: km
          slips:
            - value: R / 2000
              why: That leaves out the 2 in $2GM/c^2$.
            - value: R
              why: That is the radius in meters.
        verify: near(sqrt(2 * 6.67e-11 * M * 2e30 / (answer * 1000)), 3e8)
        steps:
          - title: Put the mass in kilograms
            text: |
              The constants are in SI units, so we need $M = @{sci(M * 2e30, 2)}$ kg.
          - title: Find where the escape speed reaches that of light
            text: |
              This is at $R = 2GM/c^2$, and here $2GM$ is $@{sci(2 * 6.67e-11 * M * 2e30, 3)}$.
              $$\frac{@{sci(2 * 6.67e-11 * M * 2e30, 3)}}{9.0 \times 10^{16}} \approx @{sci(R, 2)}\ \text{m}$$
          - title: Convert and check
            text: |
              That is @{fix(R / 1000, 0)} km. The rule of about 3 km for each solar mass gives nearly the same, @{3 * M} km.
        takeaway: A black hole's radius is about three kilometers for each solar mass.
      - id: remnant-after-losses
        title: What remains after the losses
        skill: 5
        variants:
          - {M: 5, w: 3.5, x: 0.6, key: wd}
          - {M: 15, w: 2.5, x: 10.9, key: ns}
          - {M: 40, w: 24, x: 7, key: bh}
        let:
          left: round(M - w - x, 4)
        prompt: |
          A lone star is born with @{M} solar masses. Winds carry off @{w} solar masses during its life, and it throws off another @{x} at the end. What does it leave behind?
        choice:
          pick: key
          options:
            - id: wd
              text: A white dwarf
              why: Electrons can support no more than 1.4 solar masses, and @{left} remain.
            - id: ns
              text: A neutron star
              why: '@{key == "wd" ? "The core is under 1.4 solar masses, so electrons halt its collapse much earlier." : "The core is far above the 2 to 3 solar masses that neutrons can support."}'
            - id: bh
              text: A black hole
              why: That judges by the mass at birth. The core keeps only @{left} solar masses.
            - id: rd
              text: A red dwarf
              why: A red dwarf is a small star that still fuses hydrogen, not a dead core.
        verify: 'answer == (w + x + 1.4 > M ? "wd" : w + x + 2.5 > M ? "ns" : "bh")'
        steps:
          - title: Find the mass that has to be held up
            text: |
              Gas that has left no longer weighs on the core. In solar masses,
              $$@{M} - @{w} - @{x} = @{left}$$
          - title: Test it against the limit for electrons
            text: |
              Packed electrons can support up to 1.4 solar masses. @{key == "wd" ? "That is enough here." : "This core is heavier, so it collapses further."}
          - title: See where the shrinking stops
            text: |
              @{key == "wd" ? "It stops at about the size of Earth, leaving a white dwarf." : key == "ns" ? "Neutrons can support more than 2 solar masses, so the core ends as a neutron star." : "Neutrons fail by about 3 solar masses, so nothing stops it, and a black hole forms."}
        takeaway: Apply the mass limits to the core that is left, not to the star as it was born.
      - id: feeding-a-white-dwarf
        title: A white dwarf that keeps gaining gas
        skill: 5
        kind: chain
        variants:
          - {M: 1.1, r: 0.2}
          - {M: 0.9, r: 0.25}
        let:
          t: round((1.4 - M) / r, 4)
          u: round(1.4 / r, 4)
        prompt: |
          A carbon and oxygen white dwarf has @{M} solar masses. It steadily gains @{r} solar masses every million years from a companion, and keeps it all. What is expected to happen to it, and after about how long?
        choice:
          right: It explodes after @{t} million years
          wrong:
            - text: It explodes after @{u} million years
              why: That is the time to gain a whole 1.4 solar masses, but it already has @{M}.
            - text: It forms a black hole after @{t} million years
              why: It then has only 1.4 solar masses, too little for a black hole, and it is full of unburned fuel.
            - text: It forms a black hole after @{round((2.5 - M) / r, 4)} million years
              why: It cannot grow that heavy, because its carbon ignites as it nears 1.4 solar masses.
        steps:
          - title: Find how much more it can hold
            text: |
              A white dwarf's limit is 1.4 solar masses, so it has room for $1.4 - @{M} = @{round(1.4 - M, 4)}$ more.
          - title: Find how long that takes to arrive
            text: |
              Divide by the rate of gain.
              $$\frac{@{round(1.4 - M, 4)}}{@{r}} = @{t}\ \text{million years}$$
          - title: Consider what the star is made of
            text: |
              Unlike an iron core, it is all nuclear fuel. The squeeze ignites its carbon, and runaway fusion destroys it as a Type Ia supernova.
        takeaway: Near the same mass limit, an iron core collapses but a carbon white dwarf explodes.
      - id: horizon-after-a-merger
        title: Two black holes become one
        skill: 6
        kind: chain
        variants:
          - {a: 108, b: 87, g: 3}
          - {a: 42, b: 24, g: 1}
          - {a: 93, b: 60, g: 2}
        let:
          M: (a + b) / 3 - g
        prompt: |
          Two black holes with Schwarzschild radii of @{a} km and @{b} km merge. Gravitational waves carry away the energy of @{plural(g, "solar mass", "solar masses")}. What is the Schwarzschild radius for the mass that remains? Use 3 km for each solar mass.
        number:
          answer: 3 * M
          decimals: 0
          unit: km
          slips:
            - value: a + b
              why: That keeps all of the mass. The energy of the waves comes out of it.
            - value: cbrt(a^3 + b^3)
              why: That adds volumes, as for two drops of water. A black hole's radius is proportional to its mass.
        verify: near(answer + 3 * g, a + b)
        steps:
          - title: Turn each radius into a mass
            text: |
              At 3 km each, the holes have $@{a}/3 = @{a / 3}$ and $@{b}/3 = @{b / 3}$ solar masses.
          - title: Account for the energy that leaves
            text: |
              Energy has mass, so the waves take theirs from the total.
              $$@{a / 3} + @{b / 3} - @{g} = @{M}$$
          - title: Turn the final mass into a radius
            text: |
              The same proportion holds for the new hole.
              $$3 \times @{M} = @{3 * M}\ \text{km}$$
        takeaway: A horizon's radius grows in direct proportion to mass, unlike the radius of ordinary matter.
      - id: unseen-companion
        title: Identifying an unseen companion
        skill: 5
        kind: chain
        variants:
          - {a: 1.4, P: 0.5, m: 1.0, key: bh}
          - {a: 2.0, P: 1.6, m: 2.3, key: wd}
          - {a: 2.2, P: 2.0, m: 0.8, key: ns}
        let:
          S: a^3 / P^2
        prompt: |
          A star of @{m} solar masses and a very faint companion orbit each other every @{P} years, with a semimajor axis of @{a} AU. In these units, $a^3/P^2$ is their **total** mass in Suns. Judging by its mass, which of these is the companion?
        choice:
          pick: key
          options:
            - id: wd
              text: A white dwarf
              why: The companion has @{fix(S - m, 1)} solar masses, which is above a white dwarf's limit of 1.4.
            - id: ns
              text: A neutron star
              why: '@{key == "wd" ? "The companion has well under one solar mass, too little to have collapsed that far." : "The companion has about ten solar masses, far more than neutrons can support."}'
            - id: bh
              text: A black hole
              why: That gives the whole @{fix(S, 1)} solar masses to the companion, but the visible star has @{m} of them.
            - id: bd
              text: A brown dwarf
              why: A brown dwarf has under 0.08 solar masses, and it never was a true star.
        verify: 'period(x) = sqrt(a^3 / (m + x)); answer == (P > period(1.4) ? "wd" : P > period(2.5) ? "ns" : "bh")'
        steps:
          - title: Weigh the pair from its orbit
            text: |
              Both stars' gravity sets the period. In solar masses,
              $$\frac{@{a}^3}{@{P}^2} \approx @{fix(S, 2)}$$
          - title: Remove the star that you can see
            text: |
              The companion has the rest: $@{fix(S, 2)} - @{m} = @{fix(S - m, 2)}$.
          - title: Compare with the two limits
            text: |
              @{key == "wd" ? "That is well under 1.4 solar masses but far too heavy for a brown dwarf, so of these it can only be a white dwarf." : key == "ns" ? "That is above 1.4 but under about 2.5 solar masses, so it is a neutron star." : "That is far beyond what either electrons or neutrons can support, so it is a black hole."}
        takeaway: An orbit can weigh a star that gives no light, and the mass tells you what it is.
