skills:
  - Round decimals to a given place
  - Add and subtract decimals with different numbers of places
  - Place the point when multiplying and dividing decimals
  - Move between fractions and decimals
  - Take square roots of perfect squares
  - Trap a square root between neighboring integers
lessons:
  - id: place-value
    title: Rounding and Adding Decimals
    cards:
      - title: Round to the nearer neighbor
        text: |
          The places after the point are tenths, hundredths and thousandths. To round, look only at the digit just after the place you want. If it is 5 or more, round up; otherwise leave the place as it is.

          To the nearest tenth, 8.349 is 8.3, because it falls short of the halfway mark, 8.35.
      - title: Line up the points
        text: |
          Only digits in the same place can be added or subtracted, so line up the decimal points, not the last digits. Zeros on the end of a decimal change nothing, and they help to fill gaps.
          $$5.2 - 1.75 = 5.20 - 1.75 = 3.45$$
          That is 520 hundredths minus 175 hundredths.
    problems:
      - id: one-number-four-ways
        title: One number, rounded four ways
        skill: 1
        prompt: |
          Round 27.4962 to each place.
        match:
          - left: Nearest ten
            right: '30'
            why: The ones digit is 7, so the tens round up.
          - left: Nearest one
            right: '27'
            why: The tenths digit is 4, so the number is below 27.5.
          - left: Nearest tenth
            right: '27.5'
            why: The hundredths digit is 9, so the tenths round up.
          - left: Nearest thousandth
            right: '27.496'
            why: The digit after the thousandths is 2, so they stay.
        steps:
          - title: Find the deciding digit for each place
            text: |
              It is the next digit to the right: 7 for tens, 4 for ones, 9 for tenths and 2 for thousandths.
          - title: Round up only where it is 5 or more
            text: |
              The tens go up to 30 and the tenths go up to 27.5. The other two stay, at 27 and 27.496.
          - title: Always start from the original number
            text: |
              Rounding 27.5 again would give 28, yet 27.4962 is nearer to 27.
        takeaway: Round once, from the original number, using only the next digit.
      - id: bag-mass
        title: The total mass of a bag
        skill: 2
        variants:
          - {a: 2.7, b: 0.45, c: 3}
          - {a: 1.8, b: 0.36, c: 2}
          - {a: 4.6, b: 0.85, c: 5}
        prompt: |
          A bag holds @{a} kg of apples, @{b} kg of cheese and @{c} kg of rice. What is their total mass?
        number:
          answer: a + b + c
          unit: kg
          slips:
            - value: (a * 10 + b * 100 + c) / 100
              why: That lines up the last digits, which adds ones and tenths as if they were hundredths.
        verify: near(answer * 1000 - c * 1000 - b * 1000, a * 1000)
        steps:
          - title: Give every number the same places
            text: |
              A whole number has its point at the end. With zeros added, the masses are @{fix(a, 2)}, @{b} and @{fix(c, 2)}.
          - title: Add them as hundredths
            text: |
              Now they all count the same small unit.
              $$@{a * 100} + @{b * 100} + @{c * 100} = @{(a + b + c) * 100}$$
          - title: Put the point back
            text: |
              A hundred hundredths make a kilogram, so the total is @{a + b + c} kg.
        takeaway: Pad decimals with zeros so that each column holds one place value.
      - id: jump-margin
        title: The margin between two jumps
        skill: 2
        variants:
          - {a: 6.1, b: 5.74}
          - {a: 5.3, b: 4.88}
          - {a: 7.2, b: 6.57}
        prompt: |
          The winning long jump is @{a} m, and the next best is @{b} m. By how much does the winner lead?
        number:
          answer: a - b
          unit: m
          slips:
            - value: a - b + 2 * mod(round(b * 100), 10) / 100
              why: That brings the last digit straight down. It has to be subtracted from a zero, which needs a borrow.
        verify: near(b + answer, a)
        steps:
          - title: Fill the empty place
            text: |
              The shorter jump is given in hundredths, so write the longer one as @{fix(a, 2)}.
          - title: Subtract in hundredths
            text: |
              Hundredths of a meter are centimeters.
              $$@{a * 100} - @{b * 100} = @{(a - b) * 100}$$
          - title: Return to meters and check
            text: |
              The lead is @{a - b} m, and indeed $@{b} + @{a - b} = @{fix(a, 2)}$.
        takeaway: An empty decimal place is a zero, and subtracting from it needs a borrow.
      - id: before-rounding
        title: What a rounded time could have been
        skill: 1
        kind: chain
        variants:
          - {t: 12.4}
          - {t: 15.7}
          - {t: 11.2}
        prompt: |
          A sprinter's time, rounded to the nearest tenth, is @{t} s. Which could be the exact time?
        choice:
          show: '@{fix(it, 3)} s'
          right: {value: t - 0.038}
          wrong:
            - value: t + 0.062
              why: It starts with @{t}, but its hundredths digit is 6, so it rounds up.
            - value: t - 0.054
              why: This reaches @{t} only if you round twice. Its hundredths digit is 4.
            - value: t + 0.05
              why: This is exactly halfway, and a 5 rounds up to @{fix(t + 0.1, 1)}.
        verify: floor((round(answer * 1000) + 50) / 100) == round(t * 10)
        steps:
          - title: Find the halfway marks on each side
            text: |
              The neighboring tenths are @{fix(t - 0.1, 1)} and @{fix(t + 0.1, 1)}, so the halfway marks are 0.05 away.
              $$@{t} - 0.05 = @{t - 0.05}$$
              $$@{t} + 0.05 = @{t + 0.05}$$
          - title: Decide which mark is included
            text: |
              Halves round up. The time can be @{t - 0.05} or more, but must be less than @{t + 0.05}.
          - title: Find the time inside that range
            text: |
              Only @{fix(t - 0.038, 3)} s is there. Its hundredths digit, 6, rounds it up to @{t}.
        takeaway: A rounded value stands for everything between the halfway marks on either side of it.
      - id: estimate-the-bill
        title: The error in an estimate
        skill: 2
        kind: chain
        variants:
          - {a: 4.65, b: 12.8, c: 7.19}
          - {a: 9.5, b: 3.72, c: 6.25}
          - {a: 14.58, b: 2.3, c: 8.6}
        let:
          guess: round(a) + round(b) + round(c)
        prompt: |
          Lena's items cost @{money(a)}, @{money(b)} and @{money(c)}. She rounds each to the nearest dollar and adds them. By how much is her estimate above the true total?
        number:
          answer: guess - a - b - c
          unit: $
          slips:
            - value: abs(round(a) - a) + abs(round(b) - b) + abs(round(c) - c)
              why: That adds all three rounding errors. One price was rounded down, which cancels part of the others.
        verify: near(answer, sum(map([a, b, c], f(x) = floor(x + 0.5) - x)))
        steps:
          - title: Make her estimate
            text: |
              Fifty cents or more rounds up.
              $$@{round(a)} + @{round(b)} + @{round(c)} = @{guess}$$
          - title: Find the true total
            text: |
              Add with the points lined up.
              $$@{fix(a, 2)} + @{fix(b, 2)} + @{fix(c, 2)} = @{fix(a + b + c, 2)}$$
          - title: Take the difference
            text: |
              Write the estimate with cents so that the places match.
              $$@{fix(guess, 2)} - @{fix(a + b + c, 2)} = @{fix(guess - a - b - c, 2)}$$
        takeaway: Rounding some amounts up and others down keeps an estimate close.
  - id: decimal-products
    title: Products, Quotients and Fractions
    cards:
      - title: Where the point goes
        text: |
          To multiply, ignore the points, then give the result as many decimal places as the factors have together: $0.3 \times 0.02 = 0.006$.

          To divide, move both points the same number of places until the divisor is whole. Scaling both numbers alike keeps the quotient.
          $$3.5 \div 0.07 = 350 \div 7 = 50$$
      - title: A fraction bar means divide
        text: |
          Divide the top by the bottom to get a decimal: $\tfrac{1}{8} = 0.125$. Some divisions never end, so a third is 0.333 and so on.

          To go back, say the decimal by its last place and simplify. The number 0.65 is sixty-five hundredths:
          $$\frac{65}{100} = \frac{13}{20}$$
    problems:
      - id: small-product
        title: Multiplying two small decimals
        skill: 3
        variants:
          - {a: 0.4, b: 0.15}
          - {a: 0.6, b: 0.12}
          - {a: 0.8, b: 0.05}
        let:
          n: round(a * b * 1000)
        prompt: |
          Find $@{a} \times @{b}$.
        number:
          answer: n / 1000
          slips:
            - value: n / 100
              why: That keeps two places, as in addition. A product takes the places of both factors, three in all.
        verify: near(answer / b, a)
        steps:
          - title: Multiply as if there were no points
            text: |
              The digits give $@{a * 10} \times @{b * 100} = @{n}$.
          - title: Work out the size of the pieces
            text: |
              One factor is in tenths and the other in hundredths. A tenth of a hundredth is a thousandth.
          - title: Write that many pieces as a decimal
            text: |
              Count three places before dropping any final zero.
              $$\frac{@{n}}{1000} = @{n / 1000}$$
        takeaway: Add the factors' decimal places to find those of the product.
      - id: look-alike-decimals
        title: Fractions and their decimals
        skill: 4
        prompt: |
          Match each fraction to its decimal.
        match:
          - left: $\frac{2}{5}$
            right: '0.4'
            why: Two fifths is four tenths.
          - left: $\frac{1}{4}$
            right: '0.25'
            why: A quarter is twenty-five hundredths.
          - left: $\frac{1}{25}$
            right: '0.04'
            why: One twenty-fifth is four hundredths.
          - left: $\frac{5}{2}$
            right: '2.5'
            why: Five halves is more than two wholes.
        steps:
          - title: Scale each denominator to ten or a hundred
            text: |
              Those are the denominators that decimal places stand for.
              $$\frac{2}{5} = \frac{4}{10}, \quad \frac{5}{2} = \frac{25}{10}$$
              $$\frac{1}{4} = \frac{25}{100}, \quad \frac{1}{25} = \frac{4}{100}$$
          - title: End each numerator in the matching place
            text: |
              Tenths end one place after the point, giving 0.4 and 2.5. Hundredths end two places after it, giving 0.25 and 0.04.
          - title: Check the sizes
            text: |
              Only $\tfrac{5}{2}$ has a top larger than its bottom, so it alone is above 1. One part in 25 is the smallest share, which suits 0.04.
        takeaway: A decimal comes from dividing a fraction, not from copying its digits.
      - id: filling-cups
        title: Cups from a jug
        skill: 3
        variants:
          - {V: 4.2, c: 0.35}
          - {V: 5.4, c: 0.15}
          - {V: 3.6, c: 0.24}
        prompt: |
          A jug holds @{V} L of juice, and each cup takes @{c} L. How many cups can be filled?
        number:
          answer: V / c
          slips:
            - value: V / c / 10
              why: That moves the divisor's point two places but the jug's only one. Both must move alike.
            - value: V * c
              why: That multiplies. Finding how many cups fit into the jug is a division.
        verify: near(answer * c, V)
        steps:
          - title: Make the divisor a whole number
            text: |
              We need $@{V} \div @{c}$. Multiplying the cup size by 100 turns it into @{c * 100}.
          - title: Scale the other number to match
            text: |
              A jug 100 times as big fills just as many cups that are 100 times as big: $@{V} \times 100 = @{V * 100}$.
          - title: Divide the whole numbers
            text: |
              No point needs moving back afterward.
              $$@{V * 100} \div @{c * 100} = @{V / c}$$
        takeaway: Multiplying both numbers by the same power of ten leaves a quotient unchanged.
      - id: mixed-ranking
        title: Ranking fractions among decimals
        skill: 4
        kind: chain
        prompt: |
          Put these numbers in order, least first.
        order:
          - text: '0.6'
            why: It is 600 thousandths, the fewest.
          - text: $\frac{5}{8}$
            why: It is 625 thousandths, just above 0.6.
          - text: '0.66'
            why: It is 660 thousandths, which passes five eighths.
          - text: $\frac{2}{3}$
            why: Its sixes go on forever, so it is a little more than 0.66.
        steps:
          - title: Turn the fractions into decimals
            text: |
              Decimals are easy to compare place by place.
              $$\frac{5}{8} = 0.625, \quad \frac{2}{3} \approx 0.667$$
          - title: Give every number the same length
            text: |
              A longer decimal need not be larger, so pad the others to 0.600 and 0.660.
          - title: Compare the thousandths
            text: |
              Now they rank like whole numbers.
              $$600 < 625 < 660 < 667$$
        takeaway: To compare fractions with decimals, write them all to the same number of places.
      - id: change-for-cherries
        title: Change from buying fruit
        skill: 3
        kind: chain
        variants:
          - {W: 2, n: 3, d: 4, p: 3.6}
          - {W: 1, n: 2, d: 5, p: 6.5}
          - {W: 3, n: 1, d: 8, p: 4.4}
        let:
          w: W + n / d
        prompt: |
          Cherries cost @{money(p)} a pound. Omar buys $@{W}\tfrac{@{n}}{@{d}}$ pounds and pays with \$20. How much change does he get?
        number:
          answer: 20 - w * p
          unit: $
          slips:
            - value: w * p
              why: That is the cost of the cherries, not the change.
            - value: 20 - (W + n / 10 + d / 100) * p
              why: That copies the fraction's digits after the point. The fraction has to be divided out.
        verify: near((20 - answer) * d, (W * d + n) * p)
        steps:
          - title: Write the weight as a decimal
            text: |
              The price is already one. Since $@{n} \div @{d} = @{n / d}$, he buys @{w} pounds.
          - title: Find the cost
            text: |
              It should lie between the price of @{plural(W, "pound")} and of @{W + 1}, which checks the point.
              $$@{w} \times @{p} = @{fix(w * p, 2)}$$
          - title: Subtract from what he paid
            text: |
              In dollars, the change is $20.00 - @{fix(w * p, 2)} = @{fix(20 - w * p, 2)}$.
        takeaway: When a problem mixes fractions with money, change the fractions to decimals.
  - id: square-roots
    title: Square Roots
    cards:
      - title: A root undoes a square
        text: |
          The **square root** of a positive number is the positive value that gives it when multiplied by itself. Since $9 \times 9 = 81$, we write $\sqrt{81} = 9$. It is the side of a square with that area.

          The root sign groups like parentheses, so finish any calculation under it first.
      - title: Between two perfect squares
        text: |
          The **perfect squares** are 1, 4, 9, 16, 25 and so on. Other whole numbers have roots that fall between integers.

          To place $\sqrt{20}$, find the perfect squares on either side. Since $16 < 20 < 25$, its root lies between 4 and 5. To narrow it down, square a guess: $4.5^2 = 20.25$ is just too big.
    problems:
      - id: side-of-a-patio
        title: The side of a square patio
        skill: 5
        variants:
          - {A: 196}
          - {A: 144}
          - {A: 256}
        let:
          s: sqrt(A)
        prompt: |
          A square patio has an area of @{A} square feet. How long is each side?
        number:
          answer: s
          unit: ft
          slips:
            - value: A / 2
              why: That halves the area. The side is multiplied by itself, not by 2.
            - value: A / 4
              why: Dividing by 4 finds a side from the perimeter, not from the area.
        verify: answer * answer == A
        steps:
          - title: Link the side to the area
            text: |
              A square's area is its side times itself, so the side is $\sqrt{@{A}}$.
          - title: Narrow the search
            text: |
              Since $10^2 = 100$ and $20^2 = 400$, the side is between 10 and 20. The area is even, so try even numbers.
          - title: Test by squaring
            text: |
              We find $@{s} \times @{s} = @{A}$, so each side is @{s} ft.
        takeaway: The side of a square is the square root of its area.
      - id: between-integers
        title: Placing a square root
        skill: 6
        variants:
          - {n: 58}
          - {n: 30}
          - {n: 110}
        let:
          k: floor(sqrt(n))
        prompt: |
          Between which two integers is $\sqrt{@{n}}$?
        choice:
          show: '@{it} and @{it + 1}'
          right: {value: k}
          wrong:
            - value: n / 2
              why: That halves @{n}. A square root is far smaller than half of a number this size.
            - value: k + 1
              why: Already $@{k + 1}^2$ is @{(k + 1)^2}, which is too large.
            - value: k - 1
              why: Even $@{k}^2$ is only @{k^2}, which is too small.
        verify: answer^2 < n and n < (answer + 1)^2
        steps:
          - title: Find the last perfect square below the number
            text: |
              Counting up the squares, it is $@{k}^2 = @{k^2}$.
          - title: Check that the next one is above it
            text: |
              That is $@{k + 1}^2 = @{(k + 1)^2}$, which passes @{n}.
          - title: Take the roots of all three
            text: |
              A larger area means a longer side, so the order is kept.
              $$@{k} < \sqrt{@{n}} < @{k + 1}$$
        takeaway: A root lies between the roots of the perfect squares on either side.
      - id: root-of-a-sum
        title: A sum under a root sign
        skill: 5
        kind: chain
        variants:
          - {a: 6, b: 8}
          - {a: 5, b: 12}
          - {a: 9, b: 12}
        prompt: |
          Evaluate $\sqrt{@{a}^2 + @{b}^2}$.
        number:
          answer: sqrt(a^2 + b^2)
          slips:
            - value: a + b
              why: That takes the root of each term separately. A root cannot be split across a sum.
        verify: answer^2 - a^2 == b^2
        steps:
          - title: Work out the powers under the root
            text: |
              The root sign groups everything beneath it. There, $@{a}^2 = @{a^2}$ and $@{b}^2 = @{b^2}$.
          - title: Finish the sum
            text: |
              The root needs a single number: $@{a^2} + @{b^2} = @{a^2 + b^2}$.
          - title: Take the root last
            text: |
              That total is a perfect square.
              $$\sqrt{@{a^2 + b^2}} = @{sqrt(a^2 + b^2)}$$
        takeaway: Add first and take the root afterward, since the root of a sum is not the sum of the roots.
      - id: roots-in-order
        title: Ranking roots among other numbers
        skill: 6
        kind: chain
        prompt: |
          Without a calculator, put these in order, least first.
        order:
          - text: $\sqrt{35}$
            why: Its square, 35, is the smallest.
          - text: '6'
            why: Its square, 36, is just above 35.
          - text: $\sqrt{40}$
            why: Its square lies between 36 and 42.25.
          - text: '6.5'
            why: Its square, 42.25, is more than 40.
        steps:
          - title: Choose a form in which all four are easy to compare
            text: |
              Positive numbers rank in the same order as their squares, and squaring removes a root sign.
          - title: Square the plain numbers
            text: |
              They give $6^2 = 36$ and $6.5^2 = 42.25$. The roots square to 35 and 40.
          - title: Rank the squares
            text: |
              The original numbers follow the same order.
              $$35 < 36 < 40 < 42.25$$
        takeaway: To compare a root with a positive number, compare their squares.
      - id: boxes-on-a-floor
        title: Crates on a square floor
        skill: 6
        kind: chain
        variants:
          - {A: 75}
          - {A: 45}
          - {A: 140}
        let:
          k: floor(sqrt(A))
        prompt: |
          A square floor has an area of @{A} m². Crates with a base of 1 m by 1 m are packed over the whole floor in straight rows, parallel to the walls. How many whole crates fit in one layer?
        number:
          answer: k^2
          slips:
            - value: A
              why: That would use every scrap of floor, but the leftover strips are too narrow for a crate.
            - value: k
              why: That is the number in one row.
        verify: answer == countOf(f(x) = x * x <= A, 1, 20)^2
        steps:
          - title: Estimate the length of a wall
            text: |
              A wall is $\sqrt{@{A}}$ m long. Since $@{k^2} < @{A} < @{(k + 1)^2}$, that is between @{k} m and @{k + 1} m.
          - title: Count the crates along it
            text: |
              Round down, even though the length is nearer to @{k + 1} m. Only @{k} whole crates fit.
          - title: Fill the rows
            text: |
              The floor is square, so there are as many rows as crates in a row: $@{k} \times @{k} = @{k^2}$.
        takeaway: When whole objects must fit along a length, round its estimate down.
