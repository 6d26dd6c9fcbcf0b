skills:
  - Work with fractions, decimals and place value
  - Compare fractions by benchmarks and bounds, without computing them
  - Share a total by a ratio and link two ratios
  - Solve a proportion whose units must be changed
  - Find the base in percent-of and percent-greater statements
  - Compare results after several percent changes
lessons:
  - id: fractions-and-decimals
    title: Fractions and Decimals
    cards:
      - title: A fraction of what?
        text: |
          "Of" means multiply, so always ask which amount a fraction is taken from. If you read $\tfrac14$ of a book and then $\tfrac13$ of the **rest**, the second part is $\tfrac13 \cdot \tfrac34 = \tfrac14$ of the book.

          Put every part in terms of the same whole before adding or subtracting. If those two parts total 90 pages, then half the book is 90 pages and the book has 180.
      - title: Decimals end or repeat
        text: |
          A fraction in lowest terms ends as a decimal only when its denominator has no primes other than 2 and 5. Supply the missing 2s or 5s to make a power of ten:
          $$\frac{3}{2^3 \cdot 5} = \frac{3 \cdot 5^2}{10^3} = 0.075$$
          The power of ten gives the number of decimal places.

          Every other fraction repeats a block of digits, sometimes after a few digits that do not repeat. In $5/22 = 0.22727\ldots$ the block 27 begins at the second place.
      - title: Compare with a benchmark
        text: |
          Awkward fractions are often close to a simple number. Compare their **distances** from it. The fraction $\tfrac{17}{19}$ is $\tfrac{2}{19}$ short of 1, while $\tfrac{21}{23}$ is only $\tfrac{2}{23}$ short, so the second is greater. Multiplying both quantities by one positive number keeps their order and may bring a benchmark into view.

          For a sum, use bounds. Each term of $\tfrac15 + \tfrac16 + \tfrac17$ lies from $\tfrac17$ to $\tfrac15$, so the sum is between $\tfrac37$ and $\tfrac35$.
    problems:
      - id: distant-decimal-digit
        title: A digit far along a decimal
        skill: 1
        variants:
          - {a: 7, b: 54, n: 50, lead: 1, block: [2, 9, 6], digits: '296'}
          - {a: 19, b: 54, n: 72, lead: 3, block: [5, 1, 8], digits: '518'}
          - {a: 13, b: 54, n: 100, lead: 2, block: [4, 0, 7], digits: '407'}
        let:
          place: mod(n - 2, 3) + 1
        prompt: |
          When $\dfrac{@{a}}{@{b}}$ is written as a decimal, what is the @{ordinal(n)} digit to the right of the decimal point?
        number:
          answer: block[place]
          slips:
            - value: block[mod(n - 1, 3) + 1]
              why: That starts the block at the first decimal place. The leading @{lead} is not part of it.
            - value: lead
              why: That digit appears only in the first decimal place and never returns.
        verify: answer == floor(10 * iterate(f(x) = mod(10 * x, b), a, n - 1) / b)
        steps:
          - title: Divide until a block repeats
            text: |
              Seven places are enough to see the pattern.
              $$\frac{@{a}}{@{b}} = 0.@{lead}@{digits}@{digits}\ldots$$
          - title: Set aside the digit that does not repeat
            text: |
              The first place holds @{lead}. The digit we want is therefore the @{ordinal(n - 1)} of the repeating part.
          - title: Skip the complete blocks
            text: |
              Each block has three digits.
              $$@{n - 1} = 3 \times @{(n - 1 - place) / 3} + @{place}$$
              So we want the @{ordinal(place)} digit of the block @{digits}, which is @{block[place]}.
        takeaway: Remove any digits that do not repeat before you count in blocks.
      - id: fractions-near-a-half
        title: Five fractions close together
        skill: 2
        prompt: |
          Put these fractions in order from least to greatest. No long division is needed.
        order:
          - text: $\frac{11}{23}$
            why: It is $\tfrac{1}{46}$ below one half, the largest shortfall.
          - text: $\frac{18}{37}$
            why: It is also below one half, but only by $\tfrac{1}{74}$.
          - text: $\frac{27}{53}$
            why: It is above one half, by the smallest margin, $\tfrac{1}{106}$.
          - text: $\frac{16}{31}$
            why: It is $\tfrac{1}{62}$ above one half, and that is more than $\tfrac{1}{106}$.
          - text: $\frac{9}{17}$
            why: It is $\tfrac{1}{34}$ above one half, the largest excess.
        verify: 11/23 < 18/37 and 18/37 < 27/53 and 27/53 < 16/31 and 16/31 < 9/17
        steps:
          - title: Sort the fractions around a benchmark
            text: |
              Doubling each numerator lands just 1 away from its denominator, so all are near $\tfrac12$. Only $\tfrac{11}{23}$ and $\tfrac{18}{37}$ fall short of it.
          - title: Measure each distance from the benchmark
            text: |
              Each distance is 1 over twice the denominator. For example,
              $$\frac{9}{17} - \frac12 = \frac{18 - 17}{34} = \frac{1}{34}$$
              So a larger denominator means a fraction closer to $\tfrac12$.
          - title: Order each side
            text: |
              Below one half, closer is greater. Above one half, closer is less.
              $$\frac{11}{23} < \frac{18}{37} < \frac{27}{53} < \frac{16}{31} < \frac{9}{17}$$
        takeaway: Fractions near a benchmark are ordered by their side of it and their distance from it.
      - id: bounded-sum-of-reciprocals
        title: A long sum of unit fractions
        skill: 2
        variants:
          - {lo: 21, hi: 30, d: 3, key: a}
          - {lo: 49, hi: 60, d: 4, key: b}
          - {lo: 76, hi: 90, d: 6, key: a}
        let:
          n: hi - lo + 1
        prompt: |
          Compare the quantities.

          **Quantity A:** The sum of the reciprocals of the integers from @{lo} to @{hi}, inclusive

          **Quantity B:** $\dfrac{1}{@{d}}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Many terms need not make a large sum. All @{n} are below $1/@{lo - 1}$, so the total is below $@{frac(n, lo - 1)}$.
            - id: b
              text: Quantity B is greater
              why: That is what @{n - 1} terms of about $1/@{hi}$ would suggest. Counting both ends gives @{n} terms.
            - id: equal
              text: The two quantities are equal
              why: That treats every term as exactly $1/@{n * d}$. The estimate errs in one direction only, so it is a bound and not the value.
            - id: unknown
              text: The relationship cannot be determined
              why: The sum is tedious to compute, but it is one fixed number.
        verify: 'answer == ["b", "equal", "a"][sign(sumOf("1/x", lo, hi) - 1 / d) + 2]'
        steps:
          - title: Count the terms
            text: |
              Both ends are included, so there are $@{hi} - @{lo} + 1 = @{n}$ terms.
          - title: Trap the sum between two easy sums
            text: |
              Every term is less than $1/@{lo - 1}$, and every term but the last is greater than $1/@{hi}$. So the sum $S$ obeys
              $$\frac{@{n}}{@{hi}} < S < \frac{@{n}}{@{lo - 1}}$$
          - title: Reduce the bounds and compare
            text: |
              In lowest terms, $@{frac(n, hi)} < S < @{frac(n, lo - 1)}$. Quantity B is the @{key == "a" ? "lower bound, so Quantity A" : "upper bound, so Quantity B"} is greater.
        takeaway: A sum lies between its number of terms times the smallest term and that number times the largest.
      - id: fractions-of-the-rest
        title: A grant spent in stages
        skill: 1
        kind: chain
        variants:
          - {f: 2/5, g: 3/4, D: 2400}
          - {f: 1/3, g: 3/5, D: 1800}
          - {f: 1/4, g: 2/5, D: 3000}
        let:
          pay: g * (1 - f)
          left: (1 - f) * (1 - g)
          T: D / (pay - f)
        prompt: |
          A lab spent $@{frac(f)}$ of a grant on equipment and $@{frac(g)}$ of the remainder on salaries. It spent @{money(D, 0)} more on salaries than on equipment. How much of the grant was left after these two expenses?
        choice:
          show: '@{money(it, 0)}'
          right: {value: left * T}
          wrong:
            - value: T
              why: That is the whole grant, before anything was spent.
            - value: (1 - f) * T
              why: That is what remained after the equipment alone. The salaries came out of it.
            - value: left * D / (g - f)
              why: That sets $@{frac(g)} - @{frac(f)}$ of the grant equal to the difference, but the two fractions are parts of different amounts.
            - value: (1 - g) * T
              why: That takes the unspent $@{frac(1 - g)}$ from the whole grant instead of from the remainder.
        verify: 'rest = answer / (1 - g); whole = rest / (1 - f); near((rest - answer) - (whole - rest), D)'
        steps:
          - title: Express the salaries as part of the whole grant
            text: |
              After the equipment, $@{frac(1 - f)}$ of the grant remains, and salaries take $@{frac(g)}$ of that.
              $$@{frac(g)} \times @{frac(1 - f)} = @{frac(pay)}$$
          - title: Match the difference to its dollar value
            text: |
              Salaries exceed equipment by $@{frac(pay)} - @{frac(f)} = @{frac(pay - f)}$ of the grant, so the grant is
              $$@{round(1 / (pay - f))} \times @{money(D, 0)} = @{money(T, 0)}$$
          - title: Take the part that was not spent
            text: |
              What is left is $1 - @{frac(f)} - @{frac(pay)} = @{frac(left)}$ of the grant.
              $$@{frac(left)} \times @{money(T, 0)} = @{money(left * T, 0)}$$
        takeaway: Turn a fraction of the remainder into a fraction of the whole before adding or subtracting it.
      - id: leading-zeros
        title: Zeros after the decimal point
        skill: 1
        kind: chain
        variants:
          - {a: 7, b: 12, p: 2}
          - {a: 14, b: 10, p: 5}
          - {a: 9, b: 16, p: 2}
        let:
          n: max(a, b)
          k: abs(a - b)
          top: p^k
          len: floor(log10(top)) + 1
        prompt: |
          When $\dfrac{1}{2^@{a} \cdot 5^@{b}}$ is written as a decimal, how many zeros lie between the decimal point and the first nonzero digit?
        choice:
          show: '@{it}'
          right: {value: n - len}
          wrong:
            - value: n
              why: That is the total number of decimal places. The digits of @{top} fill the last @{len}.
            - value: n - 1
              why: That would be right for a one-digit numerator, but @{top} has @{len} digits.
            - value: min(a, b)
              why: That counts only the pairs of a 2 and a 5. The @{k} unpaired factors make the number smaller still.
            - value: a + b - 1
              why: That treats the denominator as $10^@{a + b}$. Exponents add only when the bases are the same.
        verify: 'x = 1 / (2^a * 5^b); x * 10^answer < 1 and x * 10^(answer + 1) >= 1'
        steps:
          - title: Turn the denominator into a power of ten
            text: |
              Each 10 needs one 2 and one 5, and the @{p}s are @{k} short. Multiply the top and bottom by $@{p}^@{k}$.
              $$\frac{@{p}^@{k}}{2^@{n} \cdot 5^@{n}} = \frac{@{top}}{10^@{n}}$$
          - title: Count the decimal places
            text: |
              Dividing @{top} by $10^@{n}$ moves its decimal point @{n} places to the left, so the decimal has @{n} places.
          - title: Subtract the places that the numerator fills
            text: |
              The digits of @{top} take the last @{len} places, and zeros fill the other $@{n} - @{len} = @{n - len}$.
        takeaway: Pair 2s with 5s to make a power of ten, and the decimal can be read without dividing.
      - id: nearly-equal-quotients
        title: Two quotients that almost match
        skill: 2
        kind: chain
        variants:
          - {b: 5, n: 11, c: 1, key: a}
          - {b: 3, n: 17, c: -1, key: b}
          - {b: 7, n: 9, c: -2, key: b}
        let:
          gap: (b - 1) * abs(c)
          op: 'c > 0 ? "+" : "-"'
        prompt: |
          Compare the quantities.

          **Quantity A:** $\dfrac{@{b}^@{n} @{signed(c)}}{@{b}^@{n + 1} @{signed(c)}}$

          **Quantity B:** $\dfrac{@{b}^@{n + 1} @{signed(c)}}{@{b}^@{n + 2} @{signed(c)}}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: Quantity A is farther from $1/@{b}$, but both quantities lie below that benchmark, so farther means less.
            - id: b
              text: Quantity B is greater
              why: Quantity B is closer to $1/@{b}$, but both quantities lie above that benchmark, so closer means less.
            - id: equal
              text: The two quantities are equal
              why: That drops or cancels the constant terms, leaving $1/@{b}$ twice. They are tiny, but they decide the comparison.
            - id: unknown
              text: The relationship cannot be determined
              why: A basic calculator cannot separate the two, but they are fixed numbers and algebra can.
        verify: 'd = ((b^n + c) / (b^(n + 1) + c) - (b^(n + 1) + c) / (b^(n + 2) + c)) * 1e9; answer == ["b", "equal", "a"][sign(d) + 2]'
        steps:
          - title: Scale both quantities toward a benchmark
            text: |
              Each is very near $1/@{b}$. Multiplying both by @{b} keeps their order and brings them near 1.
              $$\begin{aligned} @{b}A &= \frac{@{b}^@{n + 1} @{signed(b * c)}}{@{b}^@{n + 1} @{signed(c)}} \\[6pt] @{b}B &= \frac{@{b}^@{n + 2} @{signed(b * c)}}{@{b}^@{n + 2} @{signed(c)}} \end{aligned}$$
          - title: Split off the 1
            text: |
              Each numerator is now its denominator @{c > 0 ? "plus" : "minus"} @{gap}.
              $$\begin{aligned} @{b}A &= 1 @{op} \frac{@{gap}}{@{b}^@{n + 1} @{signed(c)}} \\[6pt] @{b}B &= 1 @{op} \frac{@{gap}}{@{b}^@{n + 2} @{signed(c)}} \end{aligned}$$
          - title: Compare the small fractions
            text: |
              They share a numerator, and A's has the smaller denominator, so it is the larger fraction. @{c > 0 ? "A adds more to 1, so Quantity A is greater" : "A takes more away from 1, so Quantity B is greater"}.
        takeaway: When two quantities share a benchmark, the small terms that you would normally ignore decide the comparison.
  - id: ratios-and-proportions
    title: Ratios and Proportions
    cards:
      - title: A ratio counts equal parts
        text: |
          Amounts in the ratio 2 to 7 can be written $2k$ and $7k$, where $k$ is the size of one part. Their total is $9k$ and their difference is $5k$, so the first is $\tfrac29$ of the whole. If the difference is 30, then $k = 6$ and the amounts are 12 and 42.

          When something is added, removed or moved, change the **amounts** $2k$ and $7k$, never the ratio numbers themselves.
      - title: Linking and merging ratios
        text: |
          To link two ratios, scale them until the shared quantity has the same number in both. If $x$ to $y$ is 1 to 2 and $y$ to $z$ is 3 to 5, make $y$ equal 6. Then $x$, $y$ and $z$ are as 3, 6 and 10.

          Merging two **groups** is different. If one class is $\tfrac14$ seniors and another is $\tfrac12$ seniors, the combined share lies strictly between those fractions. Where it lies depends on the sizes of the classes.
      - title: Let the units cancel
        text: |
          Write each rate or conversion so that the unit you do not want cancels. A printer that does 3 pages every 4 seconds does $\tfrac34 \times 60 = 45$ pages a minute.

          A conversion for length applies twice to an area and three times to a volume. A yard is 3 feet, so a square yard is 9 square feet and a cubic yard is 27 cubic feet. The scale of a map works in the same way.
    problems:
      - id: share-from-difference
        title: A total from the gap between shares
        skill: 3
        variants:
          - {a: 2, b: 5, c: 8, D: 4200}
          - {a: 3, b: 4, c: 7, D: 2600}
          - {a: 4, b: 6, c: 9, D: 3500}
        let:
          k: D / (c - a)
        prompt: |
          Three partners divide a profit in the ratio @{a} to @{b} to @{c}. The largest share is @{money(D, 0)} more than the smallest. What is the total profit?
        number:
          answer: k * (a + b + c)
          unit: $
          slips:
            - value: D * (a + b + c)
              why: That treats the difference as one part. It is @{c - a} parts.
            - value: k * c
              why: That is only the largest share.
        verify: near(answer * c / (a + b + c) - answer * a / (a + b + c), D)
        steps:
          - title: Write the shares in equal parts
            text: |
              If one part is $k$ dollars, the shares are $@{a}k$, $@{b}k$ and $@{c}k$.
          - title: Use the difference to size one part
            text: |
              The largest and smallest shares differ by @{c - a} parts.
              $$k = \frac{@{D}}{@{c - a}} = @{k}$$
          - title: Add up all the parts
            text: |
              The profit is $@{a} + @{b} + @{c} = @{a + b + c}$ parts.
              $$@{a + b + c} \times @{money(k, 0)} = @{money(k * (a + b + c), 0)}$$
        takeaway: Any known amount, whether a share, a total or a difference, fixes the size of one part.
      - id: leaking-valve
        title: How long a leak takes to fill a drum
        skill: 4
        variants:
          - {ml: 5, s: 12, L: 54}
          - {ml: 4, s: 18, L: 60}
          - {ml: 7, s: 15, L: 42}
        let:
          rate: ml * 3600 / s
        prompt: |
          A valve leaks @{ml} milliliters of oil every @{s} seconds. At this rate, how many hours will it take to leak @{L} liters? (1 liter = 1,000 milliliters)
        number:
          answer: L * 1000 / rate
          unit: hours
          slips:
            - value: L * 60000 / rate
              why: That divides the seconds by 60 only once, which gives minutes.
            - value: L / rate
              why: That divides liters by milliliters per hour without converting them to one unit.
        verify: near(integrate(flow(t) = ml / s / 1000, 0, answer * 3600), L)
        steps:
          - title: Scale the leak up to one hour
            text: |
              An hour is 3,600 seconds, which holds $3600/@{s} = @{3600 / s}$ of the intervals. They leak $@{3600 / s} \times @{ml} = @{rate}$ milliliters.
          - title: Put the rate in liters
            text: |
              The target is in liters, so divide by 1,000 to get @{rate / 1000} liters per hour.
          - title: Divide the amount by the rate
            text: |
              The liters cancel and leave hours.
              $$\frac{@{L}}{@{rate / 1000}} = @{L * 1000 / rate}$$
        takeaway: Convert a rate into the units of the question before using it.
      - id: linked-ratios
        title: Three sections of a library
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 4, c: 6, d: 5, T: 1860}
          - {a: 5, b: 6, c: 4, d: 3, T: 1302}
          - {a: 2, b: 9, c: 6, d: 7, T: 2322}
        let:
          L: lcm(b, c)
          x: a * L / b
          z: d * L / c
          k: T / (x + L + z)
        prompt: |
          A collection of @{commas(T)} books consists of biographies, novels and histories. The ratio of biographies to novels is @{a} to @{b}, and the ratio of novels to histories is @{c} to @{d}. How many of the books are histories?
        choice:
          show: '@{commas(it)}'
          right: {value: z * k}
          wrong:
            - value: x * k
              why: That is the number of biographies, at the other end of the linked ratio.
            - value: L * k
              why: That is the number of novels, the quantity that links the two ratios.
            - value: T * d / (a + b + d)
              why: That strings together @{a}, @{b} and @{d}, but the two ratios count in parts of different sizes.
            - value: d * k
              why: That finds the size of a part correctly but multiplies by the unscaled @{d} instead of @{z}.
        verify: 'novels = answer * c / d; near(novels * a / b + novels + answer, T)'
        steps:
          - title: Give the shared quantity one number
            text: |
              Novels count as @{b} in one ratio and @{c} in the other. The least common multiple is @{L}, so multiply the first ratio by @{L / b} and the second by @{L / c}.
          - title: Write a single three-part ratio
            text: |
              Biographies, novels and histories are now as @{x}, @{L} and @{z}, which makes $@{x} + @{L} + @{z} = @{x + L + z}$ parts.
          - title: Take the histories' share of the total
            text: |
              Histories are @{z} of those parts.
              $$\frac{@{z}}{@{x + L + z}} \times @{T} = @{z * k}$$
        takeaway: Two ratios can be joined only after their shared quantity has the same number in both.
      - id: map-area
        title: A reserve measured on a map
        skill: 4
        kind: chain
        variants:
          - {c: 2, k: 5, A: 12}
          - {c: 4, k: 6, A: 20}
          - {c: 5, k: 2, A: 45}
        let:
          s: k / c
        prompt: |
          On a map, @{c} centimeters represent @{k} kilometers. A nature reserve covers @{A} square centimeters of the map. What is its actual area in hectares? (1 kilometer = 1,000 meters, and 1 hectare = 10,000 square meters)
        choice:
          show: '@{commas(it)}'
          right: {value: 100 * A * s^2}
          wrong:
            - value: 100 * A * s
              why: That applies the map's scale once. An area is scaled in both length and width.
            - value: 100 * A * k^2
              why: That lets a single centimeter stand for @{k} kilometers, when it takes @{c}.
            - value: 1000 * A * s^2
              why: That takes a square kilometer to be 1,000 hectares. It is a million square meters, or 100 hectares.
            - value: 100 * A * k^2 / c
              why: That squares the @{k} kilometers but not the @{c} centimeters.
        verify: 'sideKm = sqrt(answer * 10000) / 1000; near(sideKm / k, sqrt(A) / c)'
        steps:
          - title: Find what one square centimeter stands for
            text: |
              One centimeter stands for $@{k}/@{c} = @{s}$ km. A square of that side has an area of $@{s}^2 = @{s^2}$ square kilometers.
          - title: Scale up the whole reserve
            text: |
              There are @{A} such squares.
              $$@{A} \times @{s^2} = @{A * s^2}\ \text{km}^2$$
          - title: Change to hectares
            text: |
              A square kilometer is $1000^2$ square meters, and dividing by 10,000 shows that this is 100 hectares.
              $$@{A * s^2} \times 100 = @{commas(100 * A * s^2)}$$
        takeaway: Square every length conversion, including a map's scale, when you convert an area.
      - id: merged-offices
        title: Two offices taken together
        skill: 3
        kind: chain
        variants:
          - {a: 1, b: 4, c: 3, d: 2, t: 2/5, key: b}
          - {a: 1, b: 4, c: 3, d: 2, t: 1/3, key: unknown}
          - {a: 7, b: 3, c: 1, d: 4, t: 9/20, key: a}
        let:
          p: a / (a + b)
          q: c / (c + d)
          mid: (p + q) / 2
        prompt: |
          Every employee of a firm works in either Office X or Office Y, and Office X has more employees. The ratio of part-time to full-time employees is @{a} to @{b} in Office X and @{c} to @{d} in Office Y. Compare the quantities.

          **Quantity A:** The fraction of the firm's employees who are part-time

          **Quantity B:** $@{frac(t)}$
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That gives too much weight to Office Y, the smaller office. With 1,000 employees in X and 100 in Y, the part-time share is only about @{fix((10 * p + q) / 11, 2)}.
            - id: b
              text: Quantity B is greater
              why: That fixes the office sizes too soon. With 110 employees in X and 100 in Y, the part-time share is about @{fix((11 * p + 10 * q) / 21, 2)}, above Quantity B.
            - id: equal
              text: The two quantities are equal
              why: That treats the combined share as one fixed number. It moves with the sizes of the offices, which the ratios do not give.
            - id: unknown
              text: The relationship cannot be determined
              why: The sizes are unknown, but Office X is the larger. That keeps the share on X's side of the midpoint, $@{frac(mid)}$.
        verify: 's = map([101, 120, 150, 300, 5000], f(n) = sign((n * a / (a + b) + 100 * c / (c + d)) / (n + 100) - t)); answer == (min(s) != max(s) ? "unknown" : ["b", "equal", "a"][s[1] + 2])'
        steps:
          - title: Turn each ratio into a share of its office
            text: |
              A ratio compares part with part, so add the parts to get the whole.
              $$\begin{aligned} \text{X:}\quad \frac{@{a}}{@{a} + @{b}} &= @{p} \\[6pt] \text{Y:}\quad \frac{@{c}}{@{c} + @{d}} &= @{q} \end{aligned}$$
          - title: Find the range of the combined share
            text: |
              Offices of equal size would give the midpoint, $(@{p} + @{q})/2 = @{mid}$. Office X is larger and pulls the share toward @{p}. So Quantity A is strictly between @{min(p, mid)} and @{max(p, mid)}, and can be close to either.
          - title: Place Quantity B against that range
            text: |
              Quantity B is @{key == "unknown" ? "about" : "exactly"} @{round(t, 2)}. @{key == "unknown" ? "It lies inside the range, so the share can fall on either side and the relationship cannot be determined" : key == "a" ? "Every possible share is above it, so Quantity A is greater" : "Every possible share is below it, so Quantity B is greater"}.
        takeaway: A combined share lies between the shares of the groups, nearer to that of the larger group.
      - id: ratio-after-transfer
        title: Crates moved between warehouses
        skill: 3
        kind: chain
        variants:
          - {a: 7, b: 3, c: 5, d: 6, t: 24, u: 10}
          - {a: 9, b: 4, c: 3, d: 2, t: 12, u: 9}
          - {a: 8, b: 3, c: 3, d: 4, t: 36, u: 6}
        let:
          k: (c * t + d * (t + u)) / (a * d - b * c)
        prompt: |
          The numbers of crates in warehouses P and Q were in the ratio @{a} to @{b}. Then @{t} crates were moved from P to Q, and another @{u} crates were shipped from P to a customer. The ratio is now @{c} to @{d}. How many crates are now in the two warehouses together?
        number:
          answer: (a + b) * k - u
          slips:
            - value: (a + b) * k
              why: That is the original total. The @{u} crates shipped to the customer are in neither warehouse.
            - value: (a + b) * k - u - t
              why: That also removes the @{t} crates that were moved, but they are now in Q.
            - value: (c + d) * k
              why: That uses the old size of a part, @{k}, with the new ratio, whose parts are a different size.
            - value: a * k
              why: That is the number of crates that P alone held at the start.
        verify: 'P = answer * c / (c + d); Q = answer - P; near((P + t + u) / (Q - t), a / b)'
        steps:
          - title: Write the old and new amounts
            text: |
              Let the warehouses start with $@{a}k$ and $@{b}k$ crates. P loses $@{t} + @{u} = @{t + u}$ and Q gains only @{t}, so
              $$\frac{@{a}k - @{t + u}}{@{b}k + @{t}} = \frac{@{c}}{@{d}}$$
          - title: Solve for the size of one part
            text: |
              Cross-multiply, then collect the terms in $k$.
              $$\begin{aligned} @{a * d}k - @{d * (t + u)} &= @{b * c}k + @{c * t} \\ @{a * d - b * c}k &= @{c * t + d * (t + u)} \\ k &= @{k} \end{aligned}$$
          - title: Find the present amounts
            text: |
              P now holds $@{a * k} - @{t + u} = @{a * k - t - u}$ and Q holds $@{b * k} + @{t} = @{b * k + t}$, which are indeed as @{c} to @{d}. Together that is @{(a + b) * k - u} crates.
        takeaway: Apply changes to the amounts behind a ratio, and expect the size of a part to change with them.
  - id: percents
    title: Percents and Their Bases
    cards:
      - title: Find the base first
        text: |
          A percent is always a percent of some base, and the base is whatever follows "of" or "than". For a change, it is the starting value.
          $$\text{percent change} = \frac{\text{change}}{\text{start}} \times 100$$
          So 60 is 50% greater than 40, but 40 is only $33\tfrac13\%$ less than 60. Also keep "of" apart from "greater than": 60 is 150% **of** 40.
      - title: Turn percents into multipliers
        text: |
          A rise of 10% multiplies by 1.1, and a fall of 30% multiplies by 0.7. Successive changes multiply, because each acts on the result of the one before. Those two together give $1.1 \times 0.7 = 0.77$, a fall of 23%.

          To undo a change, divide by its multiplier. A price that is \$77 after a 10% rise was $77/1.1 = 70$ dollars. Taking 10% off \$77 would use the wrong base.
      - title: With no amounts given, choose 100
        text: |
          If a problem gives only percents and asks for a percent, the starting amount cancels, so you may call it 100.

          Suppose 20% of a club's members are students, and the number of students doubles while nothing else changes. Start with 100 members, 20 of them students. There are then 40 students among 120 members, which is one third. Notice that the whole changed as well as the part.
    problems:
      - id: percent-phrases
        title: Four percent statements
        skill: 5
        variants:
          - {p: 25}
          - {p: 60}
        prompt: |
          The numbers $x$ and $y$ are positive. Match each statement to the equation that says the same thing.
        match:
          - left: $x$ is @{p}% of $y$
            right: $x = @{p / 100}y$
            why: The word "of" multiplies the base $y$ by @{p / 100}.
          - left: $x$ is @{p}% less than $y$
            right: $x = @{1 - p / 100}y$
            why: Taking @{p}% from the base $y$ leaves @{100 - p}% of it.
          - left: $x$ is @{p}% more than $y$
            right: $x = @{1 + p / 100}y$
            why: This is all of the base $y$ and @{p}% of it again.
          - left: $y$ is @{p}% more than $x$
            right: $x = @{100 / (100 + p)}y$
            why: Here the base is $x$, so $y$ must be divided by @{1 + p / 100}.
        steps:
          - title: Find the base of each statement
            text: |
              The base follows "of" or "than". It is $y$ in three of the statements and $x$ in the other.
          - title: Multiply where the base is y
            text: |
              "Of" gives the multiplier @{p / 100}. "Less than" gives $1 - @{p / 100} = @{1 - p / 100}$, and "more than" gives $1 + @{p / 100} = @{1 + p / 100}$.
          - title: Divide where the base is x
            text: |
              That statement says $y = @{1 + p / 100}x$, so
              $$x = \frac{y}{@{1 + p / 100}} = @{100 / (100 + p)}y$$
        takeaway: If one number is some percent more than another, the other is a smaller percent less than it.
      - id: price-before-discount-and-tax
        title: Working back to a list price
        skill: 5
        variants:
          - {d: 25, t: 8, paid: 194.4}
          - {d: 30, t: 5, paid: 117.6}
          - {d: 15, t: 6, paid: 270.3}
        let:
          m: (1 - d / 100) * (1 + t / 100)
        prompt: |
          A coat was sold at @{d}% off its list price, and a sales tax of @{t}% was added to the reduced price. The buyer paid @{money(paid)} in all. What was the list price?
        number:
          answer: round(paid / m, 2)
          unit: $
          slips:
            - value: round(paid * (1 + d / 100) * (1 - t / 100), 2)
              why: That takes @{t}% off and adds @{d}% back, which applies each percent to the wrong base.
            - value: round(paid / (1 - (d - t) / 100), 2)
              why: That nets the changes to @{d - t}% off, but the tax is a percent of the reduced price.
        verify: 'sale = answer - answer * d / 100; near(sale + sale * t / 100, paid)'
        steps:
          - title: Write each change as a multiplier
            text: |
              The discount leaves @{100 - d}% of the list price, a factor of @{1 - d / 100}. The tax multiplies that result by @{1 + t / 100}.
          - title: Combine the two
            text: |
              Since $@{1 - d / 100} \times @{1 + t / 100} = @{m}$, the buyer paid @{100 * m}% of the list price.
          - title: Divide to recover the base
            text: |
              Undo the multiplication.
              $$\frac{@{money(paid)}}{@{m}} = @{money(paid / m, 0)}$$
        takeaway: To undo percent changes, divide by their multipliers.
      - id: two-depreciating-machines
        title: Steady losses against one large loss
        skill: 6
        variants:
          - {p: 20, q: 50, key: a}
          - {p: 10, q: 27, key: b}
          - {p: 30, q: 70, key: a}
        let:
          m: 1 - p / 100
        prompt: |
          Machines X and Y had the same value three years ago. In each year since, X has lost @{p}% of the value that it had at the start of that year. Over the whole three years, Y has lost @{q}% of its value. Compare the quantities.

          **Quantity A:** The present value of X

          **Quantity B:** The present value of Y
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: X does lose less than @{3 * p}%, but its loss of @{100 - 100 * m^3}% is still more than Y's @{q}%.
            - id: b
              text: Quantity B is greater
              why: That adds X's losses to @{3 * p}%. Each is taken from a smaller value, so they total only @{100 - 100 * m^3}%.
            - id: equal
              text: The two quantities are equal
              why: Rounding hides a real gap. X keeps @{100 * m^3}% of the starting value and Y keeps @{100 - q}%.
            - id: unknown
              text: The relationship cannot be determined
              why: The starting value is not given, but it is the same for both machines, so it cancels.
        verify: 'answer == ["b", "equal", "a"][sign(iterate(f(x) = x - x * p / 100, 500, 3) - (500 - 5 * q)) + 2]'
        steps:
          - title: Track what X keeps, not what it loses
            text: |
              Each year multiplies X's value by @{m}.
              $$@{m}^3 = @{m^3}$$
          - title: Find what Y keeps
            text: |
              Y has one overall loss, which leaves $1 - @{q / 100} = @{1 - q / 100}$ of its value.
          - title: Compare the shares of the common start
            text: |
              Both multiply the same starting value. Since @{max(m^3, 1 - q / 100)} exceeds @{min(m^3, 1 - q / 100)}, Quantity @{key == "a" ? "A" : "B"} is greater.
        takeaway: Repeated percent losses multiply, so together they take less than their sum.
      - id: rise-and-cut-in-dollars
        title: A rise and a cut measured in dollars
        skill: 6
        kind: chain
        variants:
          - {p: 20, r: 25, q: 35, key: b}
          - {p: 25, r: 60, q: 50, key: equal}
          - {p: 10, r: 40, q: 35, key: a}
        let:
          top: (100 + p) * (100 + r) / 100
          cut: top * q / 100
        prompt: |
          The price of a share rose by @{p}% during April, rose by @{r}% during May, and fell by @{q}% during June. Compare the quantities.

          **Quantity A:** The total dollar increase in the price during April and May

          **Quantity B:** The dollar decrease in the price during June
        choice:
          pick: key
          shuffle: false
          options:
            - id: a
              text: Quantity A is greater
              why: That compares the percents. June's @{q}% is taken from the highest price, and it comes to @{cut}% of the original price.
            - id: b
              text: Quantity B is greater
              why: That adds the rises to @{p + r}%. May's rise acts on April's higher price, so together they make @{top - 100}%.
            - id: equal
              text: The two quantities are equal
              why: That would bring the price back to where it began, but it ends at @{top - cut}% of the original.
            - id: unknown
              text: The relationship cannot be determined
              why: Neither dollar amount is known, but both are fixed multiples of the same starting price.
        verify: 'net = round((1 + p / 100) * (1 + r / 100) * (1 - q / 100) - 1, 9); answer == ["b", "equal", "a"][sign(net) + 2]'
        steps:
          - title: Choose a convenient starting price
            text: |
              Both quantities are proportional to the price at the start of April, so any price gives the same comparison. Use \$100.
          - title: Apply the two rises in turn
            text: |
              April ends at \$@{100 + p}, and May's rise acts on that.
              $$@{100 + p} \times @{1 + r / 100} = @{top}$$
              The total increase is @{money(top - 100)}.
          - title: Take the fall from the new price
            text: |
              June's base is \$@{top}.
              $$@{q / 100} \times @{top} = @{cut}$$
              The decrease is @{money(cut)}, so @{key == "a" ? "Quantity A is greater" : key == "b" ? "Quantity B is greater" : "the quantities are equal"}.
        takeaway: A smaller percent of a larger base can match or exceed a larger percent of a smaller one.
      - id: three-towns
        title: Three populations compared by percents
        skill: 5
        kind: chain
        variants:
          - {p: 20, q: 25}
          - {p: 50, q: 40}
          - {p: 40, q: 30}
        let:
          z: 100 * (100 + p) / (100 - q)
        prompt: |
          The population of town X is @{p}% greater than that of town Y and @{q}% less than that of town Z. The population of Z is what percent greater than that of Y?
        choice:
          show: '@{it}%'
          right: {value: z - 100}
          wrong:
            - value: p + q
              why: That adds two percents that have different bases, Y and Z.
            - value: (100 + p) * (100 + q) / 100 - 100
              why: That makes Z @{q}% greater than X. The @{q}% is a percent of Z, not of X.
            - value: z
              why: That is Z as a percent of Y. "Percent greater" counts only the part beyond 100%.
            - value: 100 * (z - 100) / z
              why: That divides the difference by Z, which tells how much less Y is than Z.
        verify: 'Y = 3000; Z = Y + Y * answer / 100; near(Z - Z * q / 100, Y + Y * p / 100)'
        steps:
          - title: Give the final base a convenient size
            text: |
              The question compares with Y, so let Y be 100. X is @{p}% greater, which is @{100 + p}.
          - title: Work back from X to Z
            text: |
              "@{q}% less than Z" makes Z the base, so $@{1 - q / 100}Z = @{100 + p}$.
              $$Z = \frac{@{100 + p}}{@{1 - q / 100}} = @{z}$$
          - title: Compare Z with Y
            text: |
              Z exceeds Y by $@{z} - 100 = @{z - 100}$. On a base of 100, that is @{z - 100}%.
        takeaway: The quantity after "than" is the base, and when it is unknown you divide to find it.
      - id: income-after-rent
        title: What is left after the rent
        skill: 6
        kind: chain
        variants:
          - {s: 25, p: 10, q: 20, r: 50}
          - {s: 40, p: 20, q: 25, r: 65}
          - {s: 20, p: 5, q: 20, r: 70}
        let:
          inc: (100 + p) * (100 + q) / 100
          rent: s * (100 + r) / 100
          gain: inc - rent - (100 - s)
        prompt: |
          In 2022, Dana spent @{s}% of her income on rent. Her income rose by @{p}% from 2022 to 2023 and by @{q}% from 2023 to 2024. Her rent was @{r}% higher in 2024 than in 2022. By what percent did her income left after rent increase from 2022 to 2024?
        choice:
          show: '@{round(it, 1)}%'
          right: {value: 100 * gain / (100 - s)}
          wrong:
            - value: gain
              why: That measures the gain against her whole 2022 income. The base is the @{100 - s}% that was left after rent.
            - value: 100 * (p + q - s * r / 100) / (100 - s)
              why: That adds the raises to @{p + q}%. The second acts on the already raised income, so they make @{inc - 100}%.
            - value: inc - 100
              why: That is the rise in her income. Rent rose faster, so what was left rose more slowly.
            - value: 100 * (inc - 100) / (100 - s)
              why: That keeps the rent at its 2022 amount.
        verify: 'left0 = 50000 * (1 - s / 100); near(left0 * (1 + answer / 100) + 500 * s * (1 + r / 100), 50000 * (1 + p / 100) * (1 + q / 100))'
        steps:
          - title: Choose a starting income and split it
            text: |
              Only percents are given, so let her 2022 income be 100. Rent takes @{s} and leaves @{100 - s}.
          - title: Grow the income and the rent separately
            text: |
              Each percent has its own base, and the two raises multiply. The income becomes
              $$100 \times @{1 + p / 100} \times @{1 + q / 100} = @{inc}$$
              The rent becomes $@{s} \times @{1 + r / 100} = @{rent}$, which leaves $@{inc} - @{rent} = @{inc - rent}$.
          - title: Compare with what was left at the start
            text: |
              The base for this change is @{100 - s}, not 100.
              $$\frac{@{inc - rent} - @{100 - s}}{@{100 - s}} = @{100 * gain / (100 - s)}\%$$
        takeaway: To find the percent change in a difference, work out the actual amounts before and after.
