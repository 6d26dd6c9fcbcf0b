skills:
  - Write a whole number as a product of primes
  - Find and use the greatest common factor and least common multiple
  - Put a fraction in lowest terms
  - Add and subtract fractions whose denominators differ
  - Multiply fractions and mixed numbers
  - Divide by fractions and mixed numbers
lessons:
  - id: primes-and-multiples
    title: Primes and Multiples
    cards:
      - title: Primes are building blocks
        text: |
          A **prime** has exactly two factors, 1 and itself. The first few are 2, 3, 5, 7 and 11.

          Every whole number above 1 is made of primes in just one way. Split it into any two factors, and keep splitting until only primes remain.
          $$40 = 4 \times 10 = 2^3 \times 5$$
          Each factor of 40, apart from 1, is built from some of those primes.
      - title: What two numbers share
        text: |
          The **greatest common factor** is the largest number that divides both. Multiply the primes they share.

          The **least common multiple** is the smallest number that both divide. Take each prime as often as either one needs it.

          With $20 = 2^2 \times 5$ and $50 = 2 \times 5^2$, the first is $2 \times 5 = 10$ and the second is $2^2 \times 5^2 = 100$.
    problems:
      - id: finished-factorization
        title: Spotting a prime factorization
        skill: 1
        variants:
          - {p: 5}
          - {p: 7}
        prompt: |
          Which is the **prime** factorization of @{36 * p}?
        choice:
          right: $2^2 \times 3^2 \times @{p}$
          wrong:
            - text: $2^2 \times 9 \times @{p}$
              why: The product is right, but 9 is not prime. It splits into two threes.
            - text: $2 \times 3 \times 6 \times @{p}$
              why: The product is right, but 6 can still be split.
            - text: $2 \times 3 \times @{p}$
              why: That lists each prime once, and multiplies to only @{6 * p}.
        steps:
          - title: Divide by the smallest prime while you can
            text: |
              The number is even, and so is its half.
              $$@{36 * p} \div 2 \div 2 = @{9 * p}$$
          - title: Move on to the next prime
            text: |
              What is left is odd, but 3 goes into it twice over.
              $$@{9 * p} \div 3 \div 3 = @{p}$$
          - title: Stop at a prime and collect the divisors
            text: |
              Since @{p} cannot be split,
              $$@{36 * p} = 2^2 \times 3^2 \times @{p}$$
        takeaway: A prime factorization uses only primes and multiplies back to the number.
      - id: identical-bouquets
        title: The most identical bouquets
        skill: 2
        variants:
          - {a: 42, b: 70, p: 2, q: 7}
          - {a: 45, b: 105, p: 3, q: 5}
          - {a: 66, b: 30, p: 2, q: 3}
        let:
          g: p * q
        prompt: |
          A florist has @{a} roses and @{b} daisies. She uses them all to make identical bouquets. What is the greatest number of bouquets she can make?
        number:
          answer: g
          slips:
            - value: q
              why: That is the largest shared prime. The counts also share a factor of @{p}.
            - value: lcm(a, b)
              why: That is a common multiple. There cannot be more bouquets than roses.
        verify: answer == max(filter(1:a, f(x) = mod(a, x) == 0 and mod(b, x) == 0))
        steps:
          - title: Say what the number of bouquets must do
            text: |
              With no flowers left over, it has to divide both @{a} and @{b}. So we want their greatest common factor.
          - title: Break each count into primes
            text: |
              This shows what they have in common.
              $$\begin{aligned} @{a} &= @{p} \times @{q} \times @{a / g} \\ @{b} &= @{p} \times @{q} \times @{b / g} \end{aligned}$$
          - title: Multiply the shared primes
            text: |
              She can make $@{p} \times @{q} = @{g}$ bouquets, each with @{a / g} roses and @{b / g} daisies.
        takeaway: Splitting two amounts into the most equal groups calls for the greatest common factor.
      - id: buses-together
        title: When two buses leave together
        skill: 2
        variants:
          - {a: 12, b: 16}
          - {a: 15, b: 20}
          - {a: 18, b: 30}
        prompt: |
          One bus leaves a station every @{a} minutes, and another every @{b} minutes. They have just left together. How long is it until they next do?
        number:
          answer: 3 * b
          unit: min
          slips:
            - value: a * b
              why: They do leave together then, but it is not the first time, because the two intervals share a factor.
            - value: gcd(a, b)
              why: That is the greatest common factor. Neither bus has come around by then.
        verify: answer == lcm(a, b)
        steps:
          - title: Describe the times when each bus leaves
            text: |
              One leaves at multiples of @{a} and the other at multiples of @{b}. We want the least multiple they share.
          - title: List the multiples of the longer interval
            text: |
              That list is quicker to search: @{b}, @{2 * b}, @{3 * b}, and so on.
          - title: Find the earliest that suits the other bus
            text: |
              Neither @{b} nor @{2 * b} divides evenly by @{a}, but $@{3 * b} \div @{a} = @{3 * b / a}$. They meet after @{3 * b} minutes.
        takeaway: Two repeating events line up again after the least common multiple of their intervals.
      - id: factor-from-primes
        title: Finding a factor without dividing
        skill: 1
        kind: chain
        variants:
          - {p: 5}
          - {p: 7}
          - {p: 11}
        prompt: |
          A number has the prime factorization $2^3 \times 3 \times @{p}^2$. Which of these divides it exactly?
        choice:
          right: {value: 12 * p}
          wrong:
            - value: 9 * p
              why: This needs two threes, and the number has only one.
            - value: '16'
              why: This needs four twos, and the number has only three.
            - value: '26'
              why: Being even is not enough. This needs the prime 13, which the number lacks.
        verify: mod(24 * p^2, answer) == 0
        steps:
          - title: List the primes that are available
            text: |
              The number is made of three 2s, one 3 and two @{p}s. A factor may use any of them, but no others.
          - title: Break each candidate into primes
            text: |
              This shows what each one needs.
              $$\begin{aligned} 16 &= 2^4 \\ 26 &= 2 \times 13 \\ @{9 * p} &= 3^2 \times @{p} \\ @{12 * p} &= 2^2 \times 3 \times @{p} \end{aligned}$$
          - title: Keep the one that the supply covers
            text: |
              Only @{12 * p} fits. It leaves a 2 and one @{p} unused, so it goes in $2 \times @{p} = @{2 * p}$ times.
        takeaway: One number divides another when all its primes, repeats included, are among the other's.
      - id: fewest-square-tiles
        title: Covering a wall with squares
        skill: 2
        kind: chain
        variants:
          - {a: 90, b: 150}
          - {a: 84, b: 48}
          - {a: 100, b: 175}
        let:
          g: gcd(a, b)
        prompt: |
          A wall panel measures @{a} cm by @{b} cm. It is covered with rows of equal square tiles, as large as possible, with none cut. How many tiles are used?
        number:
          answer: a * b / g^2
          slips:
            - value: g
              why: That is the side of one tile, in centimeters. The tiles still have to be counted.
            - value: a / g + b / g
              why: That adds the tiles along two edges. Filling the panel takes rows times columns.
        verify: answer == min(map(filter(1:a, f(x) = mod(a, x) + mod(b, x) == 0), h(x) = a * b / x^2))
        steps:
          - title: Find the largest side that fits both ways
            text: |
              A tile's side must divide both lengths. Here $@{a} = @{g} \times @{a / g}$ and $@{b} = @{g} \times @{b / g}$. Since @{a / g} and @{b / g} share no prime, the largest side is @{g} cm.
          - title: Count the tiles along each edge
            text: |
              The same products show @{a / g} tiles one way and @{b / g} the other.
          - title: Fill the grid
            text: |
              Every row is alike, so there are $@{a / g} \times @{b / g} = @{a * b / g^2}$ tiles.
        takeaway: The greatest common factor gives the size of a piece, and dividing by it gives the count.
  - id: adding-fractions
    title: Simplifying and Adding
    cards:
      - title: One amount has many names
        text: |
          Multiplying or dividing the top and bottom of a fraction by the same number, other than zero, leaves its value alone. It only cuts the same amount into different pieces.
          $$\frac{15}{40} = \frac{15 \div 5}{40 \div 5} = \frac{3}{8}$$
          A fraction is in **lowest terms** when its top and bottom share no factor but 1.
      - title: Add pieces of one size
        text: |
          The denominator names the size of the pieces, so fractions need a common one before you add or subtract. Then combine only the numerators.
          $$\frac{1}{2} + \frac{2}{7} = \frac{7}{14} + \frac{4}{14} = \frac{11}{14}$$
          A mixed number can be turned into pieces too. Two wholes are 10 fifths, so $2\tfrac{3}{5} = \tfrac{13}{5}$.
    problems:
      - id: simplest-names
        title: Fractions in lowest terms
        skill: 3
        prompt: |
          Match each fraction to its lowest terms.
        match:
          - left: $\frac{18}{24}$
            right: $\frac{3}{4}$
            why: Both 18 and 24 divide by 6.
          - left: $\frac{18}{27}$
            right: $\frac{2}{3}$
            why: Both 18 and 27 divide by 9.
          - left: $\frac{24}{40}$
            right: $\frac{3}{5}$
            why: Both 24 and 40 divide by 8.
          - left: $\frac{28}{35}$
            right: $\frac{4}{5}$
            why: Both 28 and 35 divide by 7.
        steps:
          - title: Find the greatest factor shared by top and bottom
            text: |
              It is 6 for 18 and 24, and 9 for 18 and 27. It is 8 for 24 and 40, and 7 for 28 and 35.
          - title: Divide both parts by it
            text: |
              Using the greatest one reaches lowest terms in one move.
              $$\frac{18}{24} = \frac{3}{4}, \quad \frac{18}{27} = \frac{2}{3}$$
              $$\frac{24}{40} = \frac{3}{5}, \quad \frac{28}{35} = \frac{4}{5}$$
          - title: Make sure that nothing more cancels
            text: |
              In each result the top and bottom share no prime. Had we only halved $\tfrac{18}{24}$, the result $\tfrac{9}{12}$ would still divide by 3.
        takeaway: Dividing by the greatest common factor simplifies a fraction completely.
      - id: share-of-games-won
        title: The fraction of games won
        skill: 3
        variants:
          - {w: 18, l: 12}
          - {w: 20, l: 8}
          - {w: 15, l: 25}
        let:
          g: gcd(w, w + l)
        prompt: |
          A team won @{w} games and lost @{l}, with no ties. What fraction of its games did it win, in lowest terms?
        choice:
          show: '$@{frac(it)}$'
          right: {value: w / (w + l)}
          wrong:
            - value: w / l
              why: That compares wins with losses. The whole is all @{w + l} games.
            - value: l / (w + l)
              why: That is the fraction that the team lost.
            - value: abs(w - l) / (w + l)
              why: That puts the gap between wins and losses on top, in place of the wins.
        verify: near((1 - answer) * w, answer * l)
        steps:
          - title: Find the whole
            text: |
              The denominator counts every game: $@{w} + @{l} = @{w + l}$.
          - title: Look for a shared factor
            text: |
              The greatest number that divides both @{w} and @{w + l} is @{g}.
          - title: Divide the top and bottom by it
            text: |
              This counts the games in groups of @{g}.
              $$\frac{@{w} \div @{g}}{@{w + l} \div @{g}} = @{frac(w, w + l)}$$
        takeaway: Build a fraction from the part and the whole before you simplify it.
      - id: unlike-sum
        title: A sum with unlike denominators
        skill: 4
        variants:
          - {a: 1, b: 4, c: 5, d: 6}
          - {a: 3, b: 10, c: 4, d: 15}
          - {a: 5, b: 6, c: 2, d: 9}
        let:
          m: lcm(b, d)
        prompt: |
          What is $\dfrac{@{a}}{@{b}} + \dfrac{@{c}}{@{d}}$?
        choice:
          show: '$@{frac(it)}$'
          right: {value: (a * m / b + c * m / d) / m}
          wrong:
            - value: (a + c) / (b + d)
              why: That adds the tops and the bottoms, and comes out smaller than one of the fractions being added.
            - value: (a + c) / m
              why: That changes the denominators to @{m} without scaling the numerators to match.
            - value: a * c / (b * d)
              why: That is the product of the fractions, not their sum.
        verify: near(answer - c / d, a / b)
        steps:
          - title: Choose a piece size that suits both
            text: |
              The least common multiple of @{b} and @{d} is @{m}.
          - title: Rename each fraction
            text: |
              Multiply each top by whatever its bottom was multiplied by.
              $$\frac{@{a} \times @{m / b}}{@{b} \times @{m / b}} = \frac{@{a * m / b}}{@{m}}$$
              $$\frac{@{c} \times @{m / d}}{@{d} \times @{m / d}} = \frac{@{c * m / d}}{@{m}}$$
          - title: Count the pieces
            text: |
              Adding changes how many there are, but not their size.
              $$\frac{@{a * m / b} + @{c * m / d}}{@{m}} = @{frac(a * d + b * c, b * d)}$$
        takeaway: Give fractions a common denominator, then add only the numerators.
      - id: plank-left
        title: What is left of a plank
        skill: 4
        kind: chain
        variants:
          - {A: 6, B: 2, n: 1, d: 4}
          - {A: 8, B: 3, n: 3, d: 8}
          - {A: 5, B: 2, n: 1, d: 8}
        let:
          top: A * d + n
          cut: B * d + d / 2
        prompt: |
          A plank is $@{A}\tfrac{@{n}}{@{d}}$ feet long, and $@{B}\tfrac{1}{2}$ feet is cut off. How long is the rest? You can type a fraction, such as 9/2.
        number:
          answer: (top - cut) / d
          unit: ft
          slips:
            - value: A - B + 1 / 2 - n / d
              why: That subtracts the fraction parts backward. The half is being taken away, so a whole foot has to be broken up.
        verify: near(answer + B + 0.5, A + n / d)
        steps:
          - title: Compare the fraction parts
            text: |
              A half is more than $\tfrac{@{n}}{@{d}}$, so the wholes and fractions cannot simply be subtracted in two columns.
          - title: Turn both lengths into the same pieces
            text: |
              A foot holds @{d} of the smaller pieces, and half a foot holds @{d / 2}.
              $$@{A}\tfrac{@{n}}{@{d}} = \frac{@{top}}{@{d}}, \quad @{B}\tfrac{1}{2} = \frac{@{cut}}{@{d}}$$
          - title: Subtract the counts
            text: |
              What remains, in feet, is
              $$\frac{@{top} - @{cut}}{@{d}} = \frac{@{top - cut}}{@{d}} = @{A - B - 1}\tfrac{@{mod(top - cut, d)}}{@{d}}$$
        takeaway: Writing mixed numbers as single fractions avoids having to borrow.
      - id: garden-remainder
        title: A garden from its leftover part
        skill: 4
        kind: chain
        variants:
          - {b: 3, d: 4, r: 20}
          - {b: 2, d: 5, r: 18}
          - {b: 4, d: 6, r: 21}
        let:
          m: lcm(b, d)
          k: m - m / b - m / d
        prompt: |
          Beans fill $\tfrac{1}{@{b}}$ of a garden and carrots fill $\tfrac{1}{@{d}}$ of it. The remaining @{r} m² is lawn. What is the area of the whole garden?
        number:
          answer: r / k * m
          unit: m²
          slips:
            - value: r / (1 / b + 1 / d)
              why: That matches the @{r} m² to the vegetables' share. It belongs to the share that is left.
        verify: near(answer - answer / b - answer / d, r)
        steps:
          - title: Add the planted shares
            text: |
              Cut the garden into @{m} equal pieces, which suits both fractions.
              $$\frac{@{m / b}}{@{m}} + \frac{@{m / d}}{@{m}} = \frac{@{m - k}}{@{m}}$$
          - title: Find how many pieces are lawn
            text: |
              The whole is all @{m} pieces, so the lawn has $@{m} - @{m - k} = @{k}$ of them.
          - title: Go from one piece to the whole
            text: |
              One piece is $@{r} \div @{k} = @{r / k}$ m², so the garden is
              $$@{m} \times @{r / k} = @{r / k * m}\ \text{m}^2$$
        takeaway: The share left over is one whole minus the shares that are used.
  - id: multiplying-fractions
    title: Multiplying and Dividing
    cards:
      - title: A fraction of a fraction
        text: |
          Taking a fraction **of** something means multiplying. Multiply the tops and multiply the bottoms; no common denominator is needed. Cancel a factor shared by any top and any bottom first.
          $$\frac{3}{7} \times \frac{7}{8} = \frac{3}{8}$$
          Write a mixed number as a single fraction before you multiply or divide.
      - title: Dividing asks how many fit
        text: |
          How many fifths fit into 3? Five fit into each whole, so there are 15. Dividing by a fraction is the same as multiplying by its **reciprocal**, which is the fraction turned upside down.
          $$3 \div \frac{3}{5} = 3 \times \frac{5}{3} = 5$$
          Flip only the number that you are dividing by.
    problems:
      - id: share-of-a-share
        title: Part of part of a school
        skill: 5
        variants:
          - {a: 2, b: 3, c: 3, d: 5}
          - {a: 3, b: 4, c: 2, d: 9}
          - {a: 4, b: 5, c: 3, d: 8}
        prompt: |
          In a school, $\tfrac{@{a}}{@{b}}$ of the students play a sport, and $\tfrac{@{c}}{@{d}}$ **of those** play soccer. What fraction of all the students play soccer?
        choice:
          show: '$@{frac(it)}$'
          right: {value: a * c / (b * d)}
          wrong:
            - value: a / b - c / d
              why: Subtracting treats both fractions as shares of the whole school, and the second is not.
            - value: c / d
              why: That is soccer's share of the sport players only.
            - value: (c / d) / (a / b)
              why: Dividing makes the share grow, but a part of a part must be smaller.
        verify: near(answer * 1800, 1800 / b * a / d * c)
        steps:
          - title: Ask what whole each fraction refers to
            text: |
              The second fraction is a part of the first group, not of the school. A part of a part is a product.
          - title: Multiply the tops and the bottoms
            text: |
              Each of the @{b} big pieces is cut into @{d} smaller ones.
              $$\frac{@{c}}{@{d}} \times \frac{@{a}}{@{b}} = \frac{@{a * c}}{@{b * d}}$$
          - title: Cancel the shared factor
            text: |
              Both parts divide by @{gcd(a * c, b * d)}, which leaves $@{frac(a * c, b * d)}$.
        takeaway: To take a fraction of a fraction, multiply them.
      - id: ribbon-pieces
        title: Cutting a ribbon
        skill: 6
        variants:
          - {L: 12, n: 3, d: 4}
          - {L: 10, n: 2, d: 5}
          - {L: 18, n: 2, d: 3}
        prompt: |
          A ribbon @{L} m long is cut into pieces that are each $\tfrac{@{n}}{@{d}}$ m long. How many pieces are there?
        number:
          answer: L * d / n
          slips:
            - value: L * n / d
              why: That finds a fraction of the ribbon. Pieces shorter than a meter must number more than @{L}.
        verify: near(answer * (n / d), L)
        steps:
          - title: Choose the operation
            text: |
              We want to know how many times one piece fits into the ribbon, which is a division.
          - title: Count the small units in the ribbon
            text: |
              Each meter holds @{d} lengths of $\tfrac{1}{@{d}}$ m, so there are $@{L} \times @{d} = @{L * d}$ of them.
          - title: Group the units into pieces
            text: |
              A piece takes @{n} units. Together, the two moves multiply by the reciprocal.
              $$@{L} \times \frac{@{d}}{@{n}} = @{L * d / n}$$
        takeaway: Dividing a positive amount by a fraction between 0 and 1 gives a larger number.
      - id: scale-a-recipe
        title: Scaling a recipe
        skill: 5
        variants:
          - {A: 2, B: 1}
          - {A: 1, B: 2}
          - {A: 3, B: 4}
        let:
          p: 4 * A + 1
          q: 2 * B + 1
        prompt: |
          One batch of muffins takes $@{A}\tfrac{1}{4}$ cups of flour. How many cups do $@{B}\tfrac{1}{2}$ batches take? You can type a fraction, such as 9/2.
        number:
          answer: p * q / 8
          unit: cups
          slips:
            - value: A * B + 1 / 8
              why: That multiplies whole by whole and fraction by fraction. Each part of one number must multiply both parts of the other.
        verify: near(answer, A * B + A / 2 + B / 4 + 1 / 8)
        steps:
          - title: Write each mixed number as one fraction
            text: |
              Count the flour in quarters and the batches in halves.
              $$@{A}\tfrac{1}{4} = \frac{@{p}}{4}, \quad @{B}\tfrac{1}{2} = \frac{@{q}}{2}$$
          - title: Multiply straight across
            text: |
              Both tops are odd, so nothing cancels.
              $$\frac{@{p}}{4} \times \frac{@{q}}{2} = \frac{@{p * q}}{8}$$
          - title: Turn the result back into cups and eighths
            text: |
              Every 8 eighths make a cup, so this is $@{floor(p * q / 8)}\tfrac{@{mod(p * q, 8)}}{8}$ cups.
        takeaway: Write mixed numbers as single fractions before multiplying, so that no part is missed.
      - id: grow-or-shrink
        title: Ranking products and quotients
        skill: 6
        kind: chain
        variants:
          - {N: 60}
          - {N: 90}
        prompt: |
          Put these in order of value, least first.
        order:
          - text: $@{N} \div 2\tfrac{1}{2}$
            why: It keeps only two fifths of @{N}.
          - text: $@{N} \times \tfrac{2}{3}$
            why: Two thirds is more than two fifths, but still less than the whole.
          - text: $@{N} \div \tfrac{2}{3}$
            why: It multiplies by three halves, so it is more than @{N}.
          - text: $@{N} \times 2\tfrac{1}{2}$
            why: Five halves is the largest multiplier of the four.
        steps:
          - title: Rewrite each division as a multiplication
            text: |
              Dividing by $\tfrac{2}{3}$ multiplies by $\tfrac{3}{2}$. Since $2\tfrac{1}{2} = \tfrac{5}{2}$, dividing by it multiplies by $\tfrac{2}{5}$.
          - title: Rank the multipliers
            text: |
              All four start from @{N}, so the multipliers decide the order.
              $$\frac{2}{5} < \frac{2}{3} < \frac{3}{2} < \frac{5}{2}$$
          - title: Confirm with the values
            text: |
              In that order they give @{N * 2 / 5}, @{N * 2 / 3}, @{N * 3 / 2} and @{N * 5 / 2}.
        takeaway: A multiplier below 1 shrinks a positive amount, and one above 1 enlarges it.
      - id: paint-still-needed
        title: Paint to finish a fence
        skill: 6
        kind: chain
        variants:
          - {W: 4, n: 3, d: 8}
          - {W: 7, n: 3, d: 5}
          - {W: 2, n: 5, d: 12}
        let:
          q: 2 * W + 1
          whole: q * d / (2 * n)
        prompt: |
          It took $@{W}\tfrac{1}{2}$ liters of paint to cover $\tfrac{@{n}}{@{d}}$ of a fence. At that rate, how many **more** liters will finish it?
        number:
          answer: whole - q / 2
          unit: L
          slips:
            - value: whole
              why: That is the paint for the whole fence, including the part already done.
            - value: q / 2 * (1 - n / d)
              why: That takes the unpainted share of the paint used so far, not of the paint for the whole fence.
        verify: near(answer / (d - n), (W + 0.5) / n)
        steps:
          - title: Relate the paint used to the whole job
            text: |
              The whole amount times $\tfrac{@{n}}{@{d}}$ is $\tfrac{@{q}}{2}$ liters. Dividing undoes that multiplication.
          - title: Multiply by the reciprocal
            text: |
              The whole fence takes
              $$\frac{@{q}}{2} \times \frac{@{d}}{@{n}} = @{whole}\ \text{L}$$
          - title: Take away what has been used
            text: |
              The rest needs $@{whole} - @{q / 2} = @{whole - q / 2}$ liters.
        takeaway: Dividing a part by its fraction recovers the whole.
