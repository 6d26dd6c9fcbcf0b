skills:
  - Use a ratio or a scale to find an unknown amount
  - Work with unit rates such as speed, price and density
  - Convert units in several steps, including square and cubic units
  - Find the part, the whole or the percent in a story
  - Find a percent change, or the value before a change
  - Combine percent changes by multiplying
lessons:
  - id: ratios-and-rates
    title: Ratios and Rates
    cards:
      - title: Think in equal parts
        text: |
          A ratio of 2 to 9 means that the amounts are $2k$ and $9k$ for some number $k$. Their total is $11k$ and their difference is $7k$. Any one fact fixes $k$: if the total is 66, then $k = 6$, and the amounts are 12 and 54.

          To join two ratios, scale them until the quantity that they share has the same number in both. If $a : b$ is $1 : 2$ and $b : c$ is $4 : 7$, then $a : b : c$ is $2 : 4 : 7$.
      - title: A rate is an amount for each unit
        text: |
          "Per" means divide. Density is mass per volume, and population density is people per area. A 60 g stone with a volume of 24 cm³ has a density of $60 \div 24 = 2.5$ grams per cubic centimeter, so 10 cm³ of it has a mass of 25 g.

          Rates cannot simply be averaged. To combine two regions or two batches, turn each rate back into an amount, add the amounts, and divide by the total area or volume.
    problems:
      - id: total-from-difference
        title: A total from a ratio and a gap
        skill: 1
        variants:
          - {a: 7, b: 3, D: 48}
          - {a: 8, b: 5, D: 45}
          - {a: 9, b: 4, D: 60}
        let:
          k: D / (a - b)
        prompt: |
          An orchard has only apple trees and pear trees, in the ratio @{a} to @{b}. There are @{D} more apple trees than pear trees. How many trees are in the orchard?
        choice:
          show: '@{it}'
          right: {value: (a + b) * k}
          wrong:
            - value: a * k
              why: That counts the apple trees only.
            - value: (a + b) * D / b
              why: That treats @{D} as the number of pear trees, but it is the difference between the two kinds.
            - value: (a + b) * D
              why: That makes one part worth @{D} trees, but the gap is @{a - b} parts.
        verify: near(((answer + D) / 2) / ((answer - D) / 2), a / b)
        steps:
          - title: Express the gap in parts
            text: |
              There are $@{a}k$ apple trees and $@{b}k$ pear trees, so the gap is $@{a - b}k$.
          - title: Find the size of one part
            text: |
              Those @{a - b} parts are the @{D} extra trees.
              $$k = \frac{@{D}}{@{a - b}} = @{k}$$
          - title: Count all of the parts
            text: |
              The whole orchard is @{a + b} parts, or $@{a + b} \times @{k} = @{(a + b) * k}$ trees.
        takeaway: Match the given amount to the right number of parts, whether it is a share, a total or a difference.
      - id: mass-of-a-cube
        title: Two pieces of the same metal
        skill: 2
        kind: chain
        variants:
          - {M: 108, V: 40, s: 5}
          - {M: 395, V: 50, s: 4}
          - {M: 135, V: 30, s: 6}
        let:
          d: M / V
        prompt: |
          A sample of a metal has a volume of @{V} cubic centimeters and a mass of @{M} grams. What is the mass, in grams, of a solid cube of this metal with edges @{s} centimeters long?
        number:
          answer: d * s^3
          unit: g
          slips:
            - value: d * s
              why: That multiplies the density by the edge length. Density applies to volume.
            - value: d * s^2
              why: That uses the area of one face in place of the cube's volume.
        verify: near(answer / M, s * s * s / V)
        steps:
          - title: Find what the two pieces have in common
            text: |
              The same metal has the same density, or mass per unit of volume.
              $$\frac{@{M}\ \text{g}}{@{V}\ \text{cm}^3} = @{d}\ \text{g/cm}^3$$
          - title: Find the volume of the cube
            text: |
              Its length, width and height are all @{s} cm, so it holds $@{s}^3 = @{s^3}$ cubic centimeters.
          - title: Apply the density to that volume
            text: |
              Each cubic centimeter has a mass of @{d} grams.
              $$@{d} \times @{s^3} = @{d * s^3}\ \text{g}$$
        takeaway: Density links mass to volume, so turn lengths into a volume before using it.
      - id: rate-with-letters
        title: A production rate in letters
        skill: 2
        variants:
          - {s: 45, n: 3}
          - {s: 40, n: 5}
          - {s: 24, n: 2}
        let:
          r: 3600 / s
        prompt: |
          Each of @{n} machines fills $b$ bottles every @{s} seconds. Which expression gives the number of **hours** that the machines, working together, take to fill $N$ bottles?
        choice:
          right:
            value: '"N/(n*3600/s*b)"'
            text: $\dfrac{N}{@{n * r}b}$
          wrong:
            - value: '"n*3600/s*b/N"'
              text: $\dfrac{@{n * r}b}{N}$
              why: That divides the rate by the amount, so a larger order would take less time.
            - value: '"N/(3600/s*b)"'
              text: $\dfrac{N}{@{r}b}$
              why: That is the time for one machine working alone.
            - value: '"s*N/(n*b)"'
              text: $\dfrac{@{s / n}N}{b}$
              why: That is the time in seconds.
        verify: 'near(at(answer, {N: 700, b: 4}) * 60 * 60 / s * 4 * n, 700)'
        steps:
          - title: Find one machine's output in an hour
            text: |
              An hour holds $3600 \div @{s} = @{r}$ periods of @{s} seconds, so one machine fills $@{r}b$ bottles per hour.
          - title: Combine the machines
            text: |
              They work at the same time, so their rates add to $@{n} \cdot @{r}b = @{n * r}b$ bottles per hour.
          - title: Divide the job by the rate
            text: |
              Bottles divided by bottles per hour leaves hours.
              $$\frac{N}{@{n * r}b}$$
        takeaway: Time is the amount divided by the rate, with the rate in the time unit that you want.
      - id: linked-ratios
        title: Two ratios with a shared group
        skill: 1
        kind: chain
        variants:
          - {a: 3, b: 4, c: 6, d: 5, T: 186}
          - {a: 5, b: 6, c: 4, d: 3, T: 248}
          - {a: 2, b: 3, c: 5, d: 4, T: 185}
        let:
          L: lcm(b, c)
          A: a * L / b
          D: d * L / c
          k: T / (A + L + D)
        prompt: |
          A shelf holds only novels, biographies, and cookbooks, @{T} books in all. The ratio of novels to biographies is @{a} to @{b}, and the ratio of biographies to cookbooks is @{c} to @{d}. How many cookbooks are on the shelf?
        choice:
          show: '@{it}'
          right: {value: D * k}
          wrong:
            - value: d * k
              why: That finds the size of a part in the joined ratio, but then uses the unscaled @{d} parts for cookbooks.
            - value: L * k
              why: That is the number of biographies, the group that both ratios share.
            - value: round(T * d / (c + d))
              why: That splits all @{T} books between biographies and cookbooks, leaving no novels.
        verify: B = answer * c / d; near(B * a / b + B + answer, T)
        steps:
          - title: Give the shared group one number
            text: |
              Biographies are @{b} parts in one ratio and @{c} in the other, so the parts differ in size. Scale both to @{L}.
              $$@{a} : @{b} = @{A} : @{L}$$
              $$@{c} : @{d} = @{L} : @{D}$$
          - title: Share the total among all of the parts
            text: |
              Now all three kinds are measured in the same parts.
              $$\frac{@{T}}{@{A} + @{L} + @{D}} = @{k}$$
          - title: Take the cookbooks' share
            text: |
              They have @{D} parts of @{k} books each, and $@{D} \times @{k} = @{D * k}$.
        takeaway: Two ratios can be joined once the quantity that they share has the same number in both.
      - id: ratio-after-a-transfer
        title: A ratio before and after a move
        skill: 1
        kind: chain
        variants:
          - {a: 5, b: 3, c: 3, d: 2, n: 4}
          - {a: 7, b: 2, c: 5, d: 3, n: 33}
          - {a: 3, b: 2, c: 4, d: 5, n: 14}
        let:
          k: n * (c + d) / (a * d - b * c)
        prompt: |
          Every student at a camp is in either the hiking group or the boating group. The ratio of hikers to boaters was @{a} to @{b}. After @{n} students switched from hiking to boating, the ratio became @{c} to @{d}. How many students are at the camp?
        number:
          answer: (a + b) * k
          slips:
            - value: a * k
              why: That is the number of hikers before the switch, not the whole camp.
            - value: (a + b) * n * d / (a * d - b * c)
              why: That removes @{n} students from the hikers without adding them to the boaters.
        verify: near(answer * (a / (a + b) - c / (c + d)), n)
        steps:
          - title: Describe both groups with one unknown
            text: |
              Start with $@{a}k$ hikers and $@{b}k$ boaters. The switch lowers one group and raises the other.
              $$\frac{@{a}k - @{n}}{@{b}k + @{n}} = \frac{@{c}}{@{d}}$$
          - title: Cross-multiply and solve
            text: |
              Each factor multiplies both terms of its group.
              $$\begin{aligned} @{a * d}k - @{n * d} &= @{b * c}k + @{n * c} \\ k &= @{k} \end{aligned}$$
          - title: Add the two groups
            text: |
              Switching does not change the total, so use the first split.
              $$@{a * k} + @{b * k} = @{(a + b) * k}$$
              Afterward there are @{a * k - n} hikers and @{b * k + n} boaters, which is @{c} to @{d}.
        takeaway: Write the starting amounts as multiples of one unknown, apply the change, and set up the new ratio.
      - id: two-densities
        title: A county in two parts
        skill: 2
        kind: chain
        variants:
          - {A: 20, u: 900, w: 60, d: 200}
          - {A: 15, u: 1200, w: 40, d: 240}
          - {A: 30, u: 750, w: 50, d: 150}
        let:
          X: A * (u - d) / (d - w)
        prompt: |
          A county consists of a town and a rural area. The town covers @{A} square miles and has @{commas(u)} people per square mile. The rural area has @{w} people per square mile, and the county as a whole has @{d} people per square mile. What is the population of the county?
        choice:
          show: '@{commas(it)}'
          right: {value: d * (A + X)}
          wrong:
            - value: d * X
              why: That applies the county's density to the rural area's @{X} square miles only.
            - value: A * (u + w)
              why: That assumes that the rural area is the same size as the town.
            - value: w * X
              why: That is the rural population, without the town's.
        verify: near(answer / (A + (answer - A * u) / w), d)
        steps:
          - title: Turn the densities into numbers of people
            text: |
              People can be added, but densities cannot. The town has $@{A} \times @{commas(u)} = @{commas(A * u)}$ people, and a rural area of $x$ square miles has $@{w}x$.
          - title: Count the county's people in two ways
            text: |
              The total also equals the overall density times the whole area.
              $$\begin{aligned} @{commas(A * u)} + @{w}x &= @{d}(@{A} + x) \\ @{commas(A * (u - d))} &= @{d - w}x \\ x &= @{X} \end{aligned}$$
          - title: Use the whole area to get the population
            text: |
              The county covers $@{A} + @{X} = @{A + X}$ square miles.
              $$@{d} \times @{A + X} = @{commas(d * (A + X))}$$
        takeaway: A combined rate is the total amount over the total size, so write both totals.
  - id: units-and-percents
    title: Conversions and Percents
    cards:
      - title: Let the units cancel
        text: |
          Convert one unit at a time, multiplying by a fraction whose top and bottom are the same amount. Place it so that the unit you do not want cancels.

          A snail covers 15 centimeters per minute. An hour is 60 times as long, so that is $15 \times 60 = 900$ centimeters per hour. A meter is 100 times as long as a centimeter, so fewer are needed: $900 \div 100 = 9$ meters per hour.
      - title: Square units need the factor twice
        text: |
          A foot is 12 inches, but a square foot is 12 inches long **and** 12 inches wide, so it holds $12^2 = 144$ square inches. A cubic foot holds $12^3 = 1728$ cubic inches.

          Any squared unit works this way. A map's scale is squared for areas, and a rate "per second squared" needs the time factor twice. When lengths come in different units, put them all in one unit before multiplying.
      - title: Part equals percent times whole
        text: |
          Write the percent as a decimal, and read "of" as times. The amount after "of" is the whole.

          If 35% of a class is 14 students, then $0.35w = 14$, so the class has $14 \div 0.35 = 40$ students.

          Make sure that the percent and the amount describe the same part. If you know how many are in the rest of that class, pair the number with 65%. When a mixture changes, look for the part that stays the same.
    problems:
      - id: one-factor-four-ways
        title: One conversion used four ways
        skill: 3
        variants:
          - {n: 18}
          - {n: 36}
        prompt: |
          One yard is 3 feet. Match each conversion to the number that results.
        match:
          - left: '@{n} yd to ft'
            right: '@{3 * n}'
            why: A length uses the factor 3 once, and a smaller unit gives a larger number.
          - left: '@{n} yd² to ft²'
            right: '@{9 * n}'
            why: A square yard is 3 feet by 3 feet, or 9 square feet.
          - left: '@{n} yd³ to ft³'
            right: '@{27 * n}'
            why: A cubic yard is 3 feet in each of three directions, or 27 cubic feet.
          - left: '@{n} ft² to yd²'
            right: '@{n / 9}'
            why: It takes 9 square feet to make a square yard, so divide.
        steps:
          - title: Count the dimensions of each unit
            text: |
              The factor 3 acts once for each dimension. That makes 3 for a length, $3^2 = 9$ for an area and $3^3 = 27$ for a volume.
          - title: Multiply when the new unit is smaller
            text: |
              It takes more feet than yards to measure the same thing.
              $$\begin{aligned} @{n} \times 3 &= @{3 * n} \\ @{n} \times 9 &= @{9 * n} \\ @{n} \times 27 &= @{27 * n} \end{aligned}$$
          - title: Divide when the new unit is larger
            text: |
              Square feet are grouped in nines to make square yards, and $@{n} \div 9 = @{n / 9}$.
        takeaway: Square a length conversion for areas, and cube it for volumes.
      - id: whole-from-the-rest
        title: A whole from what is left over
        skill: 4
        variants:
          - {p: 35, q: 25, n: 120}
          - {p: 45, q: 30, n: 90}
          - {p: 50, q: 30, n: 96}
        let:
          r: 100 - p - q
          W: 100 * n / r
        prompt: |
          At a school, each student gets there in one of three ways: @{p}% take a bus, @{q}% come by car, and the other @{n} students walk. How many students take a bus?
        choice:
          show: '@{it}'
          right: {value: W * p / 100}
          wrong:
            - value: W
              why: That is the number of students in the whole school.
            - value: round(n * p / 100)
              why: That is about @{p}% of the walkers. The percent applies to the whole school.
            - value: W - n
              why: That counts everyone who does not walk, including those who come by car.
        verify: T = answer * 100 / p; near(answer + T * q / 100 + n, T)
        steps:
          - title: Find the percent that goes with the known number
            text: |
              The walkers are everyone else, and $100 - @{p} - @{q} = @{r}$, so they are @{r}% of the school.
          - title: Work out the whole
            text: |
              The part is the percent times the whole, so divide.
              $$\frac{@{n}}{@{r / 100}} = @{W}$$
          - title: Take the share that rides a bus
            text: |
              That is @{p}% of all @{W} students.
              $$@{p / 100} \times @{W} = @{W * p / 100}$$
        takeaway: Pair a known amount with its own percent to find the whole.
      - id: leak-in-liters
        title: How long a leak takes
        skill: 3
        variants:
          - {v: 5, s: 12, L: 27}
          - {v: 4, s: 18, L: 20}
          - {v: 10, s: 15, L: 36}
        let:
          r: v * 3600 / s
        prompt: |
          A pipe leaks @{v} milliliters of water every @{s} seconds. At this rate, how many hours does it take to leak @{L} liters? (1 liter = 1,000 milliliters)
        number:
          answer: 1000 * L / r
          unit: hours
          slips:
            - value: 60000 * L / r
              why: That is the time in minutes. An hour has 3,600 seconds, not 60.
            - value: 1000 * L / (v * 3600)
              why: That has the pipe leak @{v} milliliters every second, not every @{s} seconds.
        verify: near(integrate(f(t) = v / s, 0, answer * 60 * 60) / 1000, L)
        steps:
          - title: Change the time unit of the rate
            text: |
              An hour is 3,600 seconds, so it holds $3600 \div @{s} = @{3600 / s}$ of these periods. The pipe leaks $@{3600 / s} \times @{v} = @{r}$ milliliters per hour.
          - title: Change the volume unit
            text: |
              The target is in liters, and $@{r} \div 1000 = @{r / 1000}$ liters leak each hour.
          - title: Find how many hours reach the target
            text: |
              Liters divided by liters per hour gives hours.
              $$\frac{@{L}}{@{r / 1000}} = @{1000 * L / r}$$
        takeaway: Convert the top and the bottom of a rate one at a time.
      - id: area-on-a-second-map
        title: One lake on two maps
        skill: 3
        kind: chain
        variants:
          - {u: 6, w: 4, A: 36}
          - {u: 10, w: 4, A: 50}
          - {u: 8, w: 2, A: 16}
        prompt: |
          On a map where 1 centimeter represents @{u} kilometers, a lake has an area of @{A} square centimeters. What is its area, in square centimeters, on a map where 1 centimeter represents @{w} kilometers?
        choice:
          show: '@{it}'
          right: {value: A * u^2 / w^2}
          wrong:
            - value: A * u / w
              why: That scales the area as if it were a length. Both its length and its width are stretched.
            - value: A * w^2 / u^2
              why: That shrinks the lake. With fewer kilometers to the centimeter, it takes up more of the map.
            - value: A * u^2
              why: That is the real area in square kilometers, which must still be put on the second map.
        verify: near(sqrt(answer) * w, sqrt(A) * u)
        steps:
          - title: Find what one square centimeter stands for
            text: |
              On the first map it is a square @{u} km on each side, or @{u^2} km². On the second it is @{w} km on each side, or @{w^2} km².
          - title: Get the real area from the first map
            text: |
              The real lake is the link between the two maps.
              $$@{A} \times @{u^2} = @{A * u^2}\ \text{km}^2$$
          - title: Put that area on the second map
            text: |
              Every @{w^2} km² takes up one square centimeter there.
              $$\frac{@{A * u^2}}{@{w^2}} = @{A * u^2 / w^2}\ \text{cm}^2$$
        takeaway: A map's scale compares lengths, so its square compares areas.
      - id: concrete-in-cubic-yards
        title: The cost of a concrete slab
        skill: 3
        kind: chain
        variants:
          - {l: 27, w: 18, t: 4, c: 140}
          - {l: 36, w: 12, t: 6, c: 155}
          - {l: 24, w: 18, t: 3, c: 165}
        let:
          F: l * w * t / 12
        prompt: |
          A rectangular concrete slab is @{l} feet long, @{w} feet wide, and @{t} inches thick. Concrete costs \$@{c} per cubic yard. What is the cost of the concrete in the slab? (1 yard = 3 feet, and 1 foot = 12 inches)
        choice:
          show: '@{money(it, 0)}'
          right: {value: c * F / 27}
          wrong:
            - value: c * F / 3
              why: That divides cubic feet by 3, which converts only one of the three dimensions.
            - value: c * F / 9
              why: That divides by 9, which is the factor for square yards.
            - value: c * F * 12 / 27
              why: That treats the thickness as @{t} feet.
        verify: near(answer / c, (l / 3) * (w / 3) * (t / 36))
        steps:
          - title: Find the volume in a single unit
            text: |
              The thickness is $@{frac(t, 12)}$ of a foot, so all three lengths can be in feet.
              $$@{l} \times @{w} \times @{frac(t, 12)} = @{F}\ \text{ft}^3$$
          - title: Change to the unit of the price
            text: |
              A cubic yard is 3 feet on every edge, so it holds 27 cubic feet.
              $$\frac{@{F}}{27} = @{F / 27}\ \text{yd}^3$$
          - title: Pay for each cubic yard
            text: |
              At \$@{c} each, the concrete costs $@{F / 27} \times @{c} = @{commas(c * F / 27)}$ dollars.
        takeaway: Put every length in one unit before multiplying, and cube the factor when converting the volume.
      - id: drying-fruit
        title: The water lost in drying
        skill: 4
        kind: chain
        variants:
          - {M: 60, p: 80, q: 25}
          - {M: 80, p: 85, q: 20}
          - {M: 50, p: 84, q: 20}
        let:
          S: M * (100 - p) / 100
          F: 100 * S / (100 - q)
        prompt: |
          A batch of fresh fruit has a mass of @{M} kilograms and is @{p}% water by mass. It is dried, losing only water, until it is @{q}% water by mass. How many kilograms of water does it lose?
        number:
          answer: M - F
          unit: kg
          slips:
            - value: M * (p - q) / 100
              why: That takes both percents of @{M} kilograms, but the @{q}% is of the smaller, dried mass.
            - value: F
              why: That is the mass of the dried fruit, not the mass that was lost.
        verify: near((M * p / 100 - answer) / (M - answer), q / 100)
        steps:
          - title: Find the part that does not change
            text: |
              The water and the total both shrink, but the solids stay. They are @{100 - p}% of the fresh fruit.
              $$@{(100 - p) / 100} \times @{M} = @{S}\ \text{kg}$$
          - title: Find the new whole from that part
            text: |
              The same solids are @{100 - q}% of the dried fruit.
              $$\frac{@{S}}{@{(100 - q) / 100}} = @{F}\ \text{kg}$$
          - title: Compare the two masses
            text: |
              Only water left, so it accounts for the entire drop.
              $$@{M} - @{F} = @{M - F}\ \text{kg}$$
        takeaway: When the whole changes, track the part that stays fixed.
  - id: percent-change
    title: Percent Change
    cards:
      - title: Compare with the starting value
        text: |
          A percent change is the change divided by the **original** amount. From 40 to 130, the change is 90.
          $$\frac{130 - 40}{40} = 2.25$$
          So 130 is 225% **greater than** 40, although it is 325% **of** 40. The two wordings always differ by 100 percentage points. In a comparison, the amount after "than" or "of" is the one that you divide by.
      - title: A change is a multiplier
        text: |
          An increase of $p\%$ multiplies by $1 + \frac{p}{100}$, and a decrease of $p\%$ multiplies by $1 - \frac{p}{100}$.

          To undo a change, **divide** by its multiplier. If a bill is \$69 after a 15% tip, it was $69 \div 1.15 = 60$ dollars before. Taking 15% off \$69 would remove too much, because the tip was 15% of the smaller amount.
      - title: Changes in a row multiply
        text: |
          Each change acts on the result of the one before, so multiply the multipliers. A rise of 30% followed by a fall of 10% gives
          $$1.3 \times 0.9 = 1.17$$
          That is a 17% increase, not 20%. The same holds for a product such as length times width: if those two changes are made to its factors, the product is multiplied by 1.17. If you know the overall multiplier, divide to find a missing one.
    problems:
      - id: more-than-doubling
        title: A large percent increase
        skill: 5
        variants:
          - {A: 240, B: 600}
          - {A: 180, B: 720}
          - {A: 150, B: 750}
        prompt: |
          The number of subscribers to a newsletter increased by $p\%$, from @{A} to @{B}. What is the value of $p$?
        choice:
          show: '@{it}'
          right: {value: 100 * (B - A) / A}
          wrong:
            - value: 100 * B / A
              why: That is the new number as a percent of the old, which includes the original 100%.
            - value: 100 * (B - A) / B
              why: That divides the change by the final number instead of the original.
            - value: (B - A) / A
              why: That is the change as a multiple of the original. A percent is 100 times as large.
        verify: near(A + A * answer / 100, B)
        steps:
          - title: Find how much was added
            text: |
              An increase counts only the new subscribers, and $@{B} - @{A} = @{B - A}$.
          - title: Compare that with the start
            text: |
              The growth is measured against the original @{A}.
              $$\frac{@{B - A}}{@{A}} = @{(B - A) / A}$$
          - title: Write the ratio as a percent
            text: |
              Multiplying by 100 gives $p = @{100 * (B - A) / A}$. A value above 100 makes sense, since the number more than doubled.
        takeaway: Becoming n times as large is an increase of (n − 1) × 100 percent.
      - id: rank-the-offers
        title: Four ways to change a price
        skill: 6
        prompt: |
          Four stores start with the same price for a lamp. Each applies the changes shown, one after the other. Order them by final price, from lowest to highest.
        order:
          - text: A single cut of 40%
            why: It leaves 60% of the price, the least of the four.
          - text: A rise of 25% and a cut of 50%
            why: Half of 125% is 62.5%, a little more than 60%.
          - text: Two cuts of 20% each
            why: The second cut acts on a smaller price, so 64% remains.
          - text: A cut of 50% and a rise of 40%
            why: The rise acts on half of the price and brings it to 70%.
        verify: 0.6 < 1.25 * 0.5 and 1.25 * 0.5 < 0.8 * 0.8 and 0.8 * 0.8 < 0.5 * 1.4
        steps:
          - title: Write each change as a multiplier
            text: |
              Cuts of 20%, 40% and 50% multiply by 0.8, 0.6 and 0.5. Rises of 25% and 40% multiply by 1.25 and 1.4.
          - title: Multiply within each store
            text: |
              A second change acts on the already changed price.
              $$\begin{aligned} 1.25 \times 0.5 &= 0.625 \\ 0.8 \times 0.8 &= 0.64 \\ 0.5 \times 1.4 &= 0.7 \end{aligned}$$
          - title: Compare the overall multipliers
            text: |
              The starting prices are equal, so the multipliers alone decide the order.
              $$0.6 < 0.625 < 0.64 < 0.7$$
        takeaway: Two percent cuts in a row save less than one cut equal to their sum.
      - id: price-before-two-changes
        title: The price before a discount and a tax
        skill: 5
        kind: chain
        variants:
          - {d: 25, t: 8, F: 64.8}
          - {d: 30, t: 5, F: 88.2}
          - {d: 15, t: 6, F: 135.15}
        let:
          u: 1 - d / 100
          w: 1 + t / 100
          P: round(F / (u * w), 2)
        prompt: |
          A jacket is on sale for @{d}% off its regular price. After a sales tax of @{t}% is added to the sale price, the total is @{money(F)}. What is the regular price, in dollars?
        number:
          answer: P
          unit: $
          slips:
            - value: F / w
              why: That removes the tax and gives the sale price. The discount must be undone too.
            - value: F * (1 - t / 100) * (1 + d / 100)
              why: That applies the opposite percents to the later amounts. Each percent was taken of the earlier amount.
        verify: s = answer - answer * d / 100; near(s + s * t / 100, F)
        steps:
          - title: Follow the price forward
            text: |
              The discount leaves @{100 - d}% of the regular price $x$, and the tax multiplies that by @{w}.
              $$@{w}(@{u}x) = @{fix(F, 2)}$$
          - title: Undo the last change
            text: |
              Dividing out the tax gives the sale price.
              $$\frac{@{fix(F, 2)}}{@{w}} = @{fix(F / w, 2)}$$
          - title: Undo the discount
            text: |
              That amount is @{100 - d}% of the regular price.
              $$x = \frac{@{fix(F / w, 2)}}{@{u}} = @{P}$$
        takeaway: Reverse a percent change by dividing by its multiplier.
      - id: chain-of-comparisons
        title: Three numbers compared by percents
        skill: 6
        kind: chain
        variants:
          - {p: 150, q: 80}
          - {p: 220, q: 75}
          - {p: 300, q: 90}
        let:
          u: 1 + p / 100
          w: (100 - q) / 100
        prompt: |
          The positive number $a$ is @{p}% greater than $b$, and $b$ is @{q}% less than $c$. The number $c$ is what percent of $a$?
        choice:
          show: '@{round(it)}%'
          right: {value: 100 / (u * w)}
          wrong:
            - value: 100 * u * w
              why: That is $a$ as a percent of $c$, the reverse of what is asked.
            - value: 100 / ((u - 1) * w)
              why: That makes $a$ equal to @{p}% of $b$. Being @{p}% greater adds that much to $b$ itself.
            - value: 100 / (u * w) - 100
              why: That is the percent by which $c$ is greater than $a$, not $c$ as a percent of $a$.
        verify: B = 700 - 7 * q; A = B + B * p / 100; near(A * answer / 100, 700)
        steps:
          - title: Turn each comparison into an equation
            text: |
              "Greater than" adds the percent to 100%, and "less than" subtracts it.
              $$a = @{u}b \qquad b = @{w}c$$
          - title: Link the first number to the last
            text: |
              Substituting for $b$ multiplies the two factors.
              $$a = @{u}(@{w}c) = @{u * w}c$$
          - title: Turn the comparison around
            text: |
              The question says "of $a$", so $c$ must stand alone.
              $$c = \frac{a}{@{u * w}} = @{1 / (u * w)}a$$
              So $c$ is @{100 / (u * w)}% of $a$.
        takeaway: Write each percent comparison as a multiplier on the quantity that follows "than" or "of".
      - id: missing-factor-change
        title: A change in one factor of revenue
        skill: 6
        kind: chain
        variants:
          - {u: 25, r: 10}
          - {u: 20, r: 2}
          - {u: 40, r: 12}
        let:
          k: (100 + r) / (100 + u)
        prompt: |
          A museum raised the price of its only type of ticket by @{u}%. The number of tickets sold then decreased by $p\%$, and the revenue from tickets increased by @{r}%. What is the value of $p$?
        number:
          answer: 100 - 100 * k
          slips:
            - value: u - r
              why: That subtracts the percents, but price and number sold are multiplied, so their multipliers are too.
            - value: 100 * k
              why: That is the percent of the ticket sales that remained, not the decrease.
        verify: near((20 + 20 * u / 100) * (500 - 5 * answer), 10000 + 100 * r)
        steps:
          - title: Relate the three multipliers
            text: |
              Revenue is price times number sold. So if the number sold was multiplied by $k$,
              $$@{1 + u / 100}k = @{1 + r / 100}$$
          - title: Find the missing multiplier
            text: |
              Divide the revenue's multiplier by the price's.
              $$k = \frac{@{1 + r / 100}}{@{1 + u / 100}} = @{k}$$
          - title: Read it as a decrease
            text: |
              The museum sold @{100 * k}% as many tickets as before.
              $$p = 100 - @{100 * k} = @{100 - 100 * k}$$
        takeaway: When a quantity is a product, its multiplier is the product of its factors' multipliers.
      - id: same-percent-up-and-down
        title: Up and down by the same percent
        skill: 6
        kind: chain
        variants:
          - {A: 250, B: 210}
          - {A: 400, B: 364}
          - {A: 150, B: 144}
        let:
          L: (A - B) / A
          r: sqrt(L)
        prompt: |
          The price of a share was \$@{A}. It increased by $p\%$ during one year and then decreased by $p\%$ during the next, ending at \$@{B}. What was the price at the end of the first year?
        choice:
          show: '@{money(it, 0)}'
          right: {value: A * (1 + r)}
          wrong:
            - value: A * (1 + L)
              why: That uses the overall loss of @{pct(L)} as the yearly percent. The loss is the square of the yearly rate.
            - value: B * (1 + r)
              why: That adds @{pct(r)} to the final price, which does not undo a decrease of @{pct(r)}.
            - value: A * (1 - r)
              why: That applies the decrease in the first year, but the price rose first.
        verify: answer > A and near((answer - A) / A, (answer - B) / answer)
        steps:
          - title: Write both changes with one unknown
            text: |
              Let $r$ be the percent as a decimal. The two multipliers are a sum and a difference.
              $$@{A}(1 + r)(1 - r) = @{B}$$
          - title: Solve for the rate
            text: |
              Their product is a difference of squares.
              $$\begin{aligned} 1 - r^2 &= @{B / A} \\ r^2 &= @{L} \\ r &= @{r} \end{aligned}$$
          - title: Apply only the first change
            text: |
              After a rise of @{pct(r)}, the price is $@{A} \times @{1 + r} = @{A * (1 + r)}$ dollars. The fall then gives $@{A * (1 + r)} \times @{1 - r} = @{B}$, as stated.
        takeaway: A rise and a fall by the same rate r multiply a value by 1 − r², so they always leave a loss.
