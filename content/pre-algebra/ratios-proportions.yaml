skills:
  - Write ratios in simplest form
  - Share an amount in a ratio
  - Compare prices with unit rates
  - Change units with a conversion factor
  - Find the missing term of a proportion
  - Use a map scale
lessons:
  - id: ratios
    title: Comparing with Ratios
    cards:
      - title: A ratio compares amounts
        text: |
          With 10 cats and 15 dogs, the **ratio** of cats to dogs is 10 : 15. Dividing both numbers by 5 gives the simplest form, 2 : 3, or two cats for every three dogs.

          The order matters, and measurements must be in the same unit before you compare them.
      - title: Think in equal parts
        text: |
          The ratio 1 : 4 describes five equal parts, one of the first kind and four of the second. To share 35 beads that way, find one part: $35 \div 5 = 7$. The shares are 7 and 28.

          If you know one share, or the gap between the shares, match that amount to its own number of parts.
    problems:
      - id: adults-to-children
        title: A ratio from a total
        skill: 1
        variants:
          - {T: 40, a: 15}
          - {T: 42, a: 12}
          - {T: 54, a: 24}
        let:
          g: gcd(T, a)
          c: T - a
        prompt: |
          Of the @{T} people on a trip, @{a} are adults and the rest are children. What is the ratio of adults to children?
        choice:
          show: '@{it[1]} : @{it[2]}'
          right: {value: '[a / g, c / g]'}
          wrong:
            - value: '[a / g, T / g]'
              why: That compares the adults with everyone on the trip.
            - value: '[c / g, a / g]'
              why: That is children to adults. The group named first comes first.
            - value: '[c / g, T / g]'
              why: That compares the children with the whole group.
        verify: near(T * answer[1] / sum(answer), a)
        steps:
          - title: Count the group that is not given
            text: |
              There are $@{T} - @{a} = @{c}$ children.
          - title: Write the counts in the order asked
            text: |
              Adults come first, so the ratio is @{a} : @{c}.
          - title: Divide out the greatest common factor
            text: |
              Both divide by @{g}, which leaves @{a / g} : @{c / g}.
        takeaway: Check whether a ratio compares a part with another part or with the whole.
      - id: minutes-to-hours
        title: A ratio with mixed units
        skill: 1
        kind: chain
        variants:
          - {m: 20, h: 2}
          - {m: 15, h: 3}
          - {m: 40, h: 6}
        prompt: |
          A hiker rests for @{m} minutes and walks for @{h} hours. The ratio of resting time to walking time is 1 : $n$. What is $n$?
        number:
          answer: 60 * h / m
          slips:
            - value: h / m
              why: That compares minutes with hours as if they were the same size.
            - value: 100 * h / m
              why: An hour has 60 minutes, not 100.
        verify: near(answer * (m / 60), h)
        steps:
          - title: Put both times in one unit
            text: |
              Minutes avoid fractions. The walk lasts $@{h} \times 60 = @{60 * h}$ minutes.
          - title: Scale the ratio to start with one
            text: |
              Divide both sides of @{m} : @{60 * h} by @{m}.
              $$n = \frac{@{60 * h}}{@{m}} = @{60 * h / m}$$
          - title: Say what the ratio means
            text: |
              For each minute of rest there are @{60 * h / m} minutes of walking.
        takeaway: Two measurements make a plain ratio only once they share a unit.
      - id: mixing-paint
        title: Blue paint in a mixture
        skill: 2
        variants:
          - {a: 3, b: 5, T: 40}
          - {a: 2, b: 7, T: 63}
          - {a: 4, b: 3, T: 42}
        let:
          u: T / (a + b)
        prompt: |
          Green paint is mixed from blue and yellow in the ratio @{a} : @{b}. How much blue is in @{T} L of the green paint?
        number:
          answer: a * u
          unit: L
          slips:
            - value: T * a / b
              why: That treats the @{T} L as the yellow paint. It is the whole mixture, all @{a + b} parts.
            - value: b * u
              why: That is the amount of yellow.
        verify: near(answer * b, (T - answer) * a)
        steps:
          - title: Count the parts in the mixture
            text: |
              Both colors go into the total: $@{a} + @{b} = @{a + b}$ parts.
          - title: Find the size of one part
            text: |
              The parts are equal, so each is $@{T} \div @{a + b} = @{u}$ L.
          - title: Take the blue parts
            text: |
              Blue is named first, so it has @{a} of them.
              $$@{a} \times @{u} = @{a * u}\ \text{L}$$
        takeaway: To share a total, divide it by the sum of the ratio's numbers.
      - id: strongest-drink
        title: Ranking drinks by strength
        skill: 1
        prompt: |
          Each recipe gives spoons of syrup to spoons of water. Order them from weakest to strongest.
        order:
          - text: '5 : 30'
            why: Each spoon of syrup is spread through 6 of water, the most.
          - text: '2 : 10'
            why: It has 5 spoons of water for each of syrup.
          - text: '6 : 24'
            why: It has 4 spoons of water for each of syrup.
          - text: '3 : 9'
            why: With only 3 spoons of water for each of syrup, it is the least diluted.
        steps:
          - title: Bring every recipe to the same amount of syrup
            text: |
              A big batch can hold more syrup and still taste weaker. Divide each ratio by its first number.
          - title: Read off the water for one spoon
            text: |
              The recipes 5 : 30, 2 : 10, 6 : 24 and 3 : 9 become 1 : 6, 1 : 5, 1 : 4 and 1 : 3.
          - title: Rank by the water
            text: |
              More water for the same syrup makes a weaker drink, so 1 : 6 is weakest and 1 : 3 is strongest.
        takeaway: Ratios are easy to compare once one of their sides is the same.
      - id: share-from-the-gap
        title: A total from the gap between shares
        skill: 2
        kind: chain
        variants:
          - {a: 7, b: 4, gap: 18}
          - {a: 5, b: 3, gap: 24}
          - {a: 9, b: 5, gap: 20}
        let:
          u: gap / (a - b)
        prompt: |
          Ana and Ben split their earnings in the ratio @{a} : @{b}. Ana gets \$@{gap} more than Ben. How much did they earn together?
        number:
          answer: (a + b) * u
          unit: $
          slips:
            - value: gap * (a + b)
              why: That takes \$@{gap} as one part, but the gap is @{a - b} parts.
            - value: a * u
              why: That is Ana's share alone.
        verify: near(answer * a / (a + b) - answer * b / (a + b), gap)
        steps:
          - title: Measure the gap in parts
            text: |
              Ana has $@{a} - @{b} = @{a - b}$ more parts than Ben.
          - title: Put a value on one part
            text: |
              Those extra parts are worth \$@{gap}, so each is $@{gap} \div @{a - b} = @{u}$ dollars.
          - title: Add up all the parts
            text: |
              Together they hold @{a + b} parts.
              $$@{a + b} \times @{u} = @{(a + b) * u}$$
        takeaway: Match the amount that you know to the number of parts it stands for.
  - id: rates-and-units
    title: Rates and Units
    cards:
      - title: Find the amount for one
        text: |
          A **unit rate** tells how much goes with one of something. If 4 pounds of pears cost \$6, one pound costs $6 \div 4 = 1.50$ dollars.

          Packages of different sizes can be compared fairly by their unit prices. The better buy has the lower price for the same unit.
      - title: Smaller units, bigger numbers
        text: |
          A **conversion factor** says how many of one unit make another, such as 3 feet in a yard. Going to a smaller unit takes more of them, so multiply: 5 yards is $5 \times 3 = 15$ feet.

          Going to a larger unit takes fewer, so divide. For a long conversion, change one unit at a time.
    problems:
      - id: ounces-to-pounds
        title: A parcel's weight in pounds
        skill: 4
        variants:
          - {z: 56}
          - {z: 36}
          - {z: 76}
        prompt: |
          A parcel weighs @{z} ounces, and a pound is 16 ounces. What is its weight in pounds, as a decimal?
        number:
          answer: z / 16
          unit: lb
          slips:
            - value: z * 16
              why: A pound is the larger unit, so the number of pounds must be smaller than @{z}.
            - value: 'floor(z / 16) + mod(z, 16) / (mod(z, 16) < 10 ? 10 : 100)'
              why: That writes the leftover @{mod(z, 16)} ounces after the point. They are sixteenths of a pound.
        verify: answer * 16 == z
        steps:
          - title: Decide whether the number should grow or shrink
            text: |
              It takes 16 ounces to make each pound, so there are fewer pounds. Divide.
          - title: Take out the whole pounds
            text: |
              There are @{floor(z / 16)} of them, which use @{16 * floor(z / 16)} ounces and leave @{mod(z, 16)}.
          - title: Write the rest as part of a pound
            text: |
              Each ounce is one sixteenth.
              $$@{floor(z / 16)} + \frac{@{mod(z, 16)}}{16} = @{z / 16}$$
        takeaway: Divide by the conversion factor when you change to a larger unit.
      - id: best-rice
        title: The best buy among four bags
        skill: 3
        variants:
          - {p: [3.6, 5.1, 7.5, 12.8], key: five}
          - {p: [3.8, 4.8, 8.5, 14], key: three}
          - {p: [3.4, 5.4, 8, 11.6], key: eight}
        prompt: |
          Which bag of rice costs the least per pound?

          | Bag | Price |
          |---|--:|
          | 2 lb | @{money(p[1])} |
          | 3 lb | @{money(p[2])} |
          | 5 lb | @{money(p[3])} |
          | 8 lb | @{money(p[4])} |
        choice:
          pick: key
          shuffle: false
          options:
            - id: two
              value: '1'
              text: The 2 lb bag
              why: It has the lowest price, but that works out to @{money(p[1] / 2)} a pound.
            - id: three
              value: '2'
              text: The 3 lb bag
              why: At @{money(p[2] / 3)} a pound, it is beaten by a larger bag.
            - id: five
              value: '3'
              text: The 5 lb bag
              why: It comes to @{money(p[3] / 5)} a pound, and one bag does better.
            - id: eight
              value: '4'
              text: The 8 lb bag
              why: The biggest is not always the best buy. This one is @{money(p[4] / 8)} a pound.
        verify: r = [2, 3, 5, 8] ./ p; r[answer] == max(r)
        steps:
          - title: Choose a fair way to compare
            text: |
              The bags hold different amounts, so their prices alone say little. Divide each price by its pounds.
          - title: Work out each unit price
            text: |
              In dollars per pound,
              $$\begin{aligned} @{fix(p[1], 2)} \div 2 &= @{fix(p[1] / 2, 2)} \\ @{fix(p[2], 2)} \div 3 &= @{fix(p[2] / 3, 2)} \\ @{fix(p[3], 2)} \div 5 &= @{fix(p[3] / 5, 2)} \\ @{fix(p[4], 2)} \div 8 &= @{fix(p[4] / 8, 2)} \end{aligned}$$
          - title: Pick the lowest
            text: |
              The @{key}-pound bag wins, at @{money(min(p ./ [2, 3, 5, 8]))} a pound.
        takeaway: Neither the cheapest package nor the largest is sure to have the lowest unit price.
      - id: saving-per-can
        title: The saving on each can
        skill: 3
        variants:
          - {m: 6, p: 4.5, n: 10, q: 6}
          - {m: 4, p: 3.6, n: 12, q: 8.4}
          - {m: 8, p: 6.8, n: 20, q: 12}
        prompt: |
          A pack of @{m} cans costs @{money(p)}, and a pack of @{n} costs @{money(q)}. How much cheaper is each can in the larger pack?
        number:
          answer: p / m - q / n
          unit: $
          slips:
            - value: q - p
              why: That is the gap between the pack prices, which buy different numbers of cans.
            - value: q / n
              why: That is the price of a can in the larger pack, not the saving.
        verify: near(q + n * answer, p * n / m)
        steps:
          - title: Price one can from the small pack
            text: |
              Share its price equally: $@{fix(p, 2)} \div @{m} = @{fix(p / m, 2)}$ dollars.
          - title: Price one can from the large pack
            text: |
              This pack costs more, but it is shared among more cans: $@{fix(q, 2)} \div @{n} = @{fix(q / n, 2)}$ dollars.
          - title: Subtract the unit prices
            text: |
              Both now describe a single can.
              $$@{fix(p / m, 2)} - @{fix(q / n, 2)} = @{fix(p / m - q / n, 2)}$$
        takeaway: Find the unit rates before you subtract, since the packs differ in size.
      - id: dripping-tap
        title: Water lost by a dripping tap
        skill: 4
        kind: chain
        variants:
          - {r: 25, h: 8}
          - {r: 15, h: 10}
          - {r: 35, h: 5}
        prompt: |
          A tap drips @{r} mL every minute. How many liters does it lose in @{h} hours? A liter is 1000 mL.
        number:
          answer: r * 60 * h / 1000
          unit: L
          slips:
            - value: r * h / 1000
              why: That uses @{h} minutes of dripping. Each hour has 60 of them.
            - value: r * 60 * h
              why: That is the loss in milliliters.
        verify: near(answer * 1000 / r / 60, h)
        steps:
          - title: Match the time to the rate's unit
            text: |
              The rate is per minute, and the tap drips for $@{h} \times 60 = @{60 * h}$ minutes.
          - title: Apply the rate
            text: |
              Every one of those minutes loses @{r} mL.
              $$@{60 * h} \times @{r} = @{commas(r * 60 * h)}\ \text{mL}$$
          - title: Change to the unit asked for
            text: |
              Liters are larger, so divide by 1000 to get @{r * 60 * h / 1000} L.
        takeaway: Convert the time to the rate's own unit before you multiply.
      - id: cheese-two-labels
        title: Prices given in different units
        skill: 3
        kind: chain
        variants:
          - {g: 250, p: 4.5, K: 15}
          - {g: 200, p: 3.4, K: 13}
          - {g: 125, p: 2.5, K: 14}
        let:
          n: 1000 / g
        prompt: |
          A @{g} g pack of cheese costs @{money(p)}. At the counter, the same cheese is \$@{K} per kilogram, which is 1000 g. How much do you save by buying 2 kg at the counter instead of in packs?
        number:
          answer: 2 * (n * p - K)
          unit: $
          slips:
            - value: n * p - K
              why: That is the saving on one kilogram, and you are buying two.
        verify: near(answer + 2 * K, 2000 * p / g)
        steps:
          - title: Count the packs in a kilogram
            text: |
              The prices can be compared only for equal amounts. It takes $1000 \div @{g} = @{n}$ packs.
          - title: Find the packs' price per kilogram
            text: |
              Buying that many costs $@{n} \times @{fix(p, 2)} = @{n * p}$ dollars.
          - title: Scale the difference to the amount bought
            text: |
              Each kilogram from the counter saves the gap between the two rates.
              $$2 \times (@{n * p} - @{K}) = @{2 * (n * p - K)}$$
        takeaway: Put two prices in the same unit before you compare them.
  - id: proportions-and-scales
    title: Proportions and Scales
    cards:
      - title: Scale both amounts alike
        text: |
          A **proportion** says that two ratios are equal. Both amounts are **multiplied** by the same factor; adding the same number to both usually changes the ratio.

          If 2 tickets cost \$14, then 10 tickets are 5 times as many and cost $5 \times 14 = 70$ dollars. When the factor is awkward, find the amount for one first.
      - title: A scale is a rate
        text: |
          A map's **scale** links a length on paper to a real one. If 1 cm stands for 7 km, then 3 cm stands for $3 \times 7 = 21$ km. To go from the ground to the map, divide.

          A scale with no units, like 1 : 500, uses the same unit on both sides: 1 cm stands for 500 cm.
    problems:
      - id: missing-denominator
        title: The missing term of a proportion
        skill: 5
        variants:
          - {a: 6, b: 15, c: 10}
          - {a: 9, b: 12, c: 15}
          - {a: 8, b: 14, c: 20}
        let:
          g: gcd(a, b)
          k: c * g / a
        prompt: |
          Find $x$.
          $$\frac{@{a}}{@{b}} = \frac{@{c}}{x}$$
        number:
          answer: k * b / g
          slips:
            - value: b + c - a
              why: That adds @{c - a} to the top and the bottom. Equal ratios come from multiplying both.
            - value: a * c / b
              why: That multiplies the two tops together, which solves the proportion with one side upside down.
        verify: near(a * answer, b * c)
        steps:
          - title: Simplify the ratio that is complete
            text: |
              Smaller numbers make the scale factor easier to see.
              $$\frac{@{a}}{@{b}} = @{frac(a, b)}$$
          - title: Scale it up to the new top
            text: |
              Going from @{a / g} to @{c} multiplies by @{k}, so the bottom does the same.
              $$x = @{b / g} \times @{k} = @{k * b / g}$$
          - title: Check with the cross products
            text: |
              In equal fractions, each top times the other bottom agrees: $@{a} \times @{k * b / g} = @{b} \times @{c}$.
        takeaway: To keep a ratio the same, multiply both of its numbers by one factor instead of adding to them.
      - id: trail-on-a-map
        title: A real distance from a map
        skill: 6
        variants:
          - {c: 2, k: 5, m: 9}
          - {c: 4, k: 6, m: 14}
          - {c: 5, k: 2, m: 12}
        prompt: |
          On a map, @{c} cm stands for @{k} km. A trail measures @{m} cm on the map. How long is the real trail?
        number:
          answer: m * k / c
          unit: km
          slips:
            - value: m * k
              why: That lets every centimeter stand for @{k} km, but it takes @{c} cm to do that.
            - value: m * c / k
              why: That uses centimeters per kilometer, which is the rate upside down.
        verify: near(answer / k, m / c)
        steps:
          - title: Find what one centimeter stands for
            text: |
              Share the real distance among the map's centimeters: $@{k} \div @{c} = @{k / c}$ km.
          - title: Multiply by the length on the map
            text: |
              Each centimeter of the trail adds that much.
              $$@{m} \times @{k / c} = @{m * k / c}\ \text{km}$$
          - title: Check by counting scale lengths
            text: |
              The trail is @{m / c} times as long as the scale's @{c} cm, and $@{m / c} \times @{k} = @{m * k / c}$.
        takeaway: Reduce a map's scale to the distance for one unit, and then multiply.
      - id: extra-oats
        title: Extra oats for more people
        skill: 5
        kind: chain
        variants:
          - {n: 4, g: 300, N: 10, have: 500}
          - {n: 6, g: 420, N: 9, have: 450}
          - {n: 5, g: 400, N: 8, have: 520}
        let:
          need: g / n * N
        prompt: |
          A recipe for @{n} people uses @{g} g of oats. Sam is cooking for @{N} people and has @{have} g. How many more grams does he need?
        number:
          answer: need - have
          unit: g
          slips:
            - value: need
              why: That is the full amount, before using the @{have} g that he has.
            - value: need - g
              why: That subtracts the original recipe's oats, not the oats that he has.
        verify: near((have + answer) / g, N / n)
        steps:
          - title: Find one person's portion
            text: |
              The portion stays the same however many are fed: $@{g} \div @{n} = @{g / n}$ g.
          - title: Scale up to the new group
            text: |
              He needs $@{N} \times @{g / n} = @{need}$ g in all.
          - title: Compare with his supply
            text: |
              The shortfall is what he must find.
              $$@{need} - @{have} = @{need - have}\ \text{g}$$
        takeaway: Going through the amount for one solves any proportion.
      - id: unitless-scale
        title: A scale without units
        skill: 6
        kind: chain
        variants:
          - {S: 25000, m: 6}
          - {S: 50000, m: 7}
          - {S: 20000, m: 12}
        prompt: |
          A map has the scale 1 : @{commas(S)}. Two bridges are @{m} cm apart on it. How far apart are they really? There are 100 cm in a meter and 1000 m in a kilometer.
        number:
          answer: S * m / 100000
          unit: km
          slips:
            - value: S * m / 1000
              why: That divides by 1000 as if the length were in meters. It is still in centimeters.
            - value: S * m / 100
              why: That is the distance in meters.
        verify: near(answer * 1000 / S, m / 100)
        steps:
          - title: Apply the scale in the map's own unit
            text: |
              Real lengths are @{commas(S)} times those on the map.
              $$@{m} \times @{commas(S)} = @{commas(S * m)}\ \text{cm}$$
          - title: Change to meters
            text: |
              Dividing by 100 gives @{commas(S * m / 100)} m.
          - title: Change to kilometers
            text: |
              The unit grows again, so the number shrinks again.
              $$@{commas(S * m / 100)} \div 1000 = @{S * m / 100000}\ \text{km}$$
        takeaway: A scale without units gives the real length in the unit that you measured with.
      - id: from-map-to-map
        title: The same road on two maps
        skill: 6
        kind: chain
        variants:
          - {m: 6, a: 10, b: 4}
          - {m: 9, a: 2, b: 6}
          - {m: 8, a: 15, b: 12}
        prompt: |
          A road is @{m} cm long on a map where 1 cm stands for @{a} km. How long is it on a map where 1 cm stands for @{b} km?
        choice:
          show: '@{it} cm'
          right: {value: m * a / b}
          wrong:
            - value: m * b / a
              why: That scales the wrong way. The more ground each centimeter covers, the shorter the road is drawn.
            - value: m * a
              why: That is the real length in kilometers, which still has to be drawn to the new scale.
            - value: m
              why: The real road is unchanged, but its drawing changes with the scale.
        verify: near(answer / m, (1 / b) / (1 / a))
        steps:
          - title: Find what the two maps have in common
            text: |
              They show the same real road. From the first map, it is $@{m} \times @{a} = @{m * a}$ km long.
          - title: Draw that length at the new scale
            text: |
              Every @{b} km now takes one centimeter, so divide.
              $$@{m * a} \div @{b} = @{m * a / b}\ \text{cm}$$
          - title: Check the direction of the change
            text: |
              A centimeter covers @{b < a ? "less" : "more"} ground on the new map, so the road should look @{b < a ? "longer" : "shorter"}, and it does.
        takeaway: To move between two scales, go by way of the real distance.
