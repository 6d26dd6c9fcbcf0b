skills:
  - Switch between percents, decimals and fractions
  - Take a percent of an amount
  - Recover the whole from a part
  - Measure a change as a percent
  - Apply a discount and sales tax
  - Work out simple interest
lessons:
  - id: out-of-a-hundred
    title: Out of a Hundred
    cards:
      - title: Percent means hundredths
        text: |
          A **percent** counts hundredths, so 45% is another name for a fraction and a decimal.
          $$45\% = \frac{45}{100} = 0.45$$
          Divide by 100 to go from a percent to a decimal, and multiply by 100 to come back. The whole is 100%, so a percent above 100 is more than one whole.
      - title: Taking a percent of something
        text: |
          To find a percent **of** an amount, write the percent as a decimal and multiply. So 30% of 70 is $0.3 \times 70 = 21$.

          Always ask what the whole is. The same percent of a larger whole is a larger amount. And if 30% is used, the other 70% remains.
    problems:
      - id: where-the-point-goes
        title: Percents as decimals
        skill: 1
        variants:
          - {d: 6}
          - {d: 8}
        prompt: |
          Match each percent to its decimal.
        match:
          - left: '@{d}%'
            right: '@{d / 100}'
            why: It is @{d} hundredths, so a zero holds the tenths place.
          - left: '@{10 * d}%'
            right: '@{d / 10}'
            why: Every ten hundredths make one tenth.
          - left: '@{d / 10}%'
            right: '@{d / 1000}'
            why: It is less than one percent, so it is less than 0.01.
          - left: '@{100 * d}%'
            right: '@{d}'
            why: Each 100% is one whole.
        steps:
          - title: Replace the percent sign by what it means
            text: |
              It says to divide by 100, which moves the point two places to the left.
          - title: Treat every percent the same way
            text: |
              The rule holds even when the percent already has a point, or is over 100.
              $$\begin{aligned} @{100 * d} \div 100 &= @{d} \\ @{10 * d} \div 100 &= @{d / 10} \\ @{d} \div 100 &= @{d / 100} \\ @{d / 10} \div 100 &= @{d / 1000} \end{aligned}$$
          - title: Check against two landmarks
            text: |
              Since 100% is 1, only @{100 * d}% should be above 1. Since 1% is 0.01, only @{d / 10}% should be below 0.01.
        takeaway: A percent becomes a decimal when you divide it by 100, whatever its size.
      - id: quiz-score
        title: A score as a percent
        skill: 1
        variants:
          - {r: 34, n: 40}
          - {r: 18, n: 25}
          - {r: 14, n: 16}
        prompt: |
          Dev gets @{r} of @{n} questions right. What is his score as a percent?
        number:
          answer: 100 * r / n
          unit: '%'
          slips:
            - value: r / n
              why: That is the score as a decimal. A percent counts its hundredths.
            - value: 100 - (n - r)
              why: That takes off one percent for each mistake, which is right only on a test with 100 questions.
        verify: near(answer, 100 - (n - r) * (100 / n))
        steps:
          - title: Write the score as part of the whole
            text: |
              The whole test is @{n} questions, so he has $\tfrac{@{r}}{@{n}}$ of it right.
          - title: Turn the fraction into a decimal
            text: |
              Dividing gives $@{r} \div @{n} = @{r / n}$.
          - title: Count the hundredths
            text: |
              Moving the point two places to the right gives @{100 * r / n}%.
        takeaway: Divide the part by the whole and multiply by 100 to get a percent.
      - id: empty-seats
        title: Empty seats in a theater
        skill: 2
        variants:
          - {N: 240, p: 85}
          - {N: 350, p: 62}
          - {N: 180, p: 35}
        prompt: |
          A theater has @{N} seats, and @{p}% of them are taken. How many are empty?
        number:
          answer: N * (100 - p) / 100
          slips:
            - value: N * p / 100
              why: That is the number of seats that are taken.
            - value: N - p
              why: That removes @{p} seats. The @{p}% means @{p} out of every hundred.
        verify: near((N - answer) / N, p / 100)
        steps:
          - title: Find the percent that the question asks about
            text: |
              Every seat is taken or empty, so $100 - @{p} = @{100 - p}$ percent are empty.
          - title: Take that share of the seats
            text: |
              As a decimal it is @{(100 - p) / 100}.
              $$@{(100 - p) / 100} \times @{N} = @{N * (100 - p) / 100}$$
          - title: Check against the taken seats
            text: |
              There are $@{p / 100} \times @{N} = @{N * p / 100}$ of those, and the two counts add up to @{N}.
        takeaway: The percent that is left is 100 minus the percent that is used.
      - id: different-wholes
        title: Percents of different amounts
        skill: 2
        prompt: |
          Put these amounts in order, least first.
        order:
          - text: 90% of 20
            why: A large share of a small whole comes to only 18.
          - text: 150% of 14
            why: One and a half times 14 is 21, just above 18.
          - text: 8% of 300
            why: A small share of a large whole comes to 24.
          - text: 45% of 60
            why: At 27, it is the largest of the four.
        steps:
          - title: Notice that the wholes differ
            text: |
              A larger percent need not be a larger amount, so each must be worked out.
          - title: Multiply each whole by its decimal
            text: |
              A percent over 100 becomes a decimal over 1.
              $$\begin{aligned} 0.9 \times 20 &= 18 \\ 1.5 \times 14 &= 21 \\ 0.08 \times 300 &= 24 \\ 0.45 \times 60 &= 27 \end{aligned}$$
          - title: Compare the amounts, not the percents
            text: |
              They rank as $18 < 21 < 24 < 27$. Even the smallest percent, 8%, beats two of the others because its whole is so large.
        takeaway: A percent tells you an amount only once you know its whole.
      - id: percent-of-the-rest
        title: A percent of what remains
        skill: 2
        kind: chain
        variants:
          - {N: 320, d: 4, p: 40}
          - {N: 450, d: 5, p: 35}
          - {N: 480, d: 8, p: 55}
        let:
          rest: N - N / d
        prompt: |
          A book has @{N} pages. Noor reads $\tfrac{1}{@{d}}$ of it on Saturday, and @{p}% of the **remaining** pages on Sunday. How many pages are still unread?
        number:
          answer: rest * (100 - p) / 100
          slips:
            - value: rest - N * p / 100
              why: That takes Sunday's percent of the whole book, not of the pages that remained.
            - value: rest * p / 100
              why: That is how many pages she reads on Sunday.
        verify: near(answer / (1 - p / 100) / (1 - 1 / d), N)
        steps:
          - title: Find what is left after the first day
            text: |
              She reads $@{N} \div @{d} = @{N / d}$ pages, which leaves @{rest}.
          - title: Use that as the new whole
            text: |
              Sunday's reading is a share of those pages only.
              $$@{p / 100} \times @{rest} = @{rest * p / 100}$$
          - title: Take away the second day's pages
            text: |
              That leaves $@{rest} - @{rest * p / 100} = @{rest * (100 - p) / 100}$ unread.
        takeaway: The words after "of" name the whole that a percent applies to.
  - id: wholes-and-changes
    title: Wholes and Changes
    cards:
      - title: From a part to the whole
        text: |
          Suppose that 12 people are 20% of a club. Then 1% is $12 \div 20 = 0.6$, and the full 100% is 60 people.

          In one move, divide the part by its percent written as a decimal.
          $$12 \div 0.2 = 60$$
          Make sure that the percent and the part describe the same group.
      - title: Compare a change with the start
        text: |
          A **percent change** measures the change against the **original** amount, which counts as 100%.

          A plant that grows from 40 cm to 46 cm gains 6 cm.
          $$\frac{6}{40} = 0.15 = 15\%$$
          Its new height is 115% of the old one, so a 15% rise multiplies by 1.15. A 15% fall would multiply by 0.85.
    problems:
      - id: full-tank
        title: The size of a tank
        skill: 3
        variants:
          - {v: 18, p: 30}
          - {v: 36, p: 45}
          - {v: 42, p: 75}
        prompt: |
          A tank holds @{v} L of water and is @{p}% full. How much does it hold when full?
        number:
          answer: v / p * 100
          unit: L
          slips:
            - value: v * p / 100
              why: That takes @{p}% of the water, but the @{v} L is already the part. The whole must be larger.
            - value: v * (2 - p / 100)
              why: That adds @{100 - p}% of the water. The empty space is @{100 - p}% of the whole tank.
        verify: near(answer * p / 100, v)
        steps:
          - title: Decide whether you have the part or the whole
            text: |
              The @{v} L fills only some of the tank, so it is the part that matches @{p}%.
          - title: Scale down to one percent
            text: |
              Each percent of the tank holds $@{v} \div @{p} = @{v / p}$ L.
          - title: Scale up to the full tank
            text: |
              That is a hundred of those.
              $$@{v / p} \times 100 = @{v / p * 100}\ \text{L}$$
        takeaway: Find 1% from the part, and multiply by 100 for the whole.
      - id: club-growth
        title: A rise in membership
        skill: 4
        variants:
          - {a: 60, b: 75}
          - {a: 80, b: 128}
          - {a: 250, b: 280}
        prompt: |
          A club grows from @{a} members to @{b}. What is the percent increase?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * (b - a) / a}
          wrong:
            - value: 100 * (b - a) / b
              why: That compares the gain with the new size, not the original one.
            - value: b - a
              why: That is the number of new members. It would be the percent only if the club had begun with 100.
            - value: 100 * b / a
              why: That is the new size as a percent of the old, so it includes the original 100%.
        verify: near(a + a * answer / 100, b)
        steps:
          - title: Find the size of the change
            text: |
              The club gained $@{b} - @{a} = @{b - a}$ members.
          - title: Compare it with the starting size
            text: |
              Growth is measured against what was there before.
              $$\frac{@{b - a}}{@{a}} = @{(b - a) / a}$$
          - title: Express it in hundredths
            text: |
              That is a rise of @{100 * (b - a) / a}%.
        takeaway: Divide a change by the original amount, never the new one.
      - id: four-changes
        title: Rises and falls
        skill: 4
        prompt: |
          Match each change to its percent change.
        match:
          - left: From 20 to 40
            right: Up 100%
            why: The gain of 20 is as large as the whole start.
          - left: From 40 to 20
            right: Down 50%
            why: The same 20 is only half of this larger start.
          - left: From 40 to 60
            right: Up 50%
            why: The gain of 20 is half of 40.
          - left: From 80 to 60
            right: Down 25%
            why: The loss of 20 is a quarter of 80.
        steps:
          - title: Find the size and direction of each change
            text: |
              All four change by 20. Two are rises and two are falls.
          - title: Divide each by its own starting value
            text: |
              The larger the start, the less a change of 20 matters.
              $$\begin{aligned} 20 \div 20 &= 100\% \\ 20 \div 40 &= 50\% \\ 20 \div 80 &= 25\% \end{aligned}$$
          - title: Attach each direction
            text: |
              The rises start from 20 and 40, so they are 100% and 50%. The falls start from 40 and 80, so they are 50% and 25%.
        takeaway: Going up and coming back down are different percents, because they start from different amounts.
      - id: before-the-raise
        title: Rent before a rise
        skill: 3
        kind: chain
        variants:
          - {now: 960, p: 20}
          - {now: 756, p: 8}
          - {now: 1265, p: 15}
        let:
          m: 1 + p / 100
        prompt: |
          After a rise of @{p}%, a monthly rent is @{money(now, 0)}. What was it before?
        number:
          answer: now / m
          unit: $
          slips:
            - value: now * (1 - p / 100)
              why: That takes off @{p}% of the new rent. The rise was @{p}% of the old, smaller rent.
        verify: near((now - answer) / answer, p / 100)
        steps:
          - title: Express the new rent as a percent of the old
            text: |
              The old rent is the whole, 100%. With the rise added, the new rent is @{100 + p}% of it.
          - title: Divide to get back to the whole
            text: |
              The old rent was multiplied by @{m}, so undo that.
              $$@{now} \div @{m} = @{now / m}$$
          - title: Check by applying the rise
            text: |
              It adds $@{p / 100} \times @{now / m} = @{now - now / m}$ dollars, which brings the rent to @{money(now, 0)}.
        takeaway: Undo a percent change by dividing by its multiplier.
      - id: up-then-down
        title: A rise followed by a fall
        skill: 4
        kind: chain
        variants:
          - {u: 50, d: 20}
          - {u: 60, d: 15}
          - {u: 40, d: 25}
        let:
          top: 100 + u
          last: top * (100 - d) / 100
        prompt: |
          A pond's frog population rises by @{u}% one year and falls by @{d}% the next. By what percent has it risen overall?
        number:
          answer: last - 100
          unit: '%'
          slips:
            - value: u - d
              why: That treats both percents as shares of the same whole. The fall is taken from the larger population.
        verify: near(1 + answer / 100, (1 + u / 100) * (1 - d / 100))
        steps:
          - title: Pick a handy starting number
            text: |
              The percent is the same for any start, so imagine 100 frogs. After the rise there are @{top}.
          - title: Take the fall from the new total
            text: |
              The second year starts from @{top}, so it loses
              $$@{d / 100} \times @{top} = @{top * d / 100}$$
          - title: Compare the end with the start
            text: |
              There are $@{top} - @{top * d / 100} = @{last}$ frogs for each original 100, a rise of @{last - 100}%.
        takeaway: Percent changes in a row do not simply add, because each has a new whole.
  - id: money-percents
    title: Prices and Interest
    cards:
      - title: Discounts and tax
        text: |
          A **discount** takes a percent off a price, and **sales tax** adds a percent of what is then charged.

          Take 10% off a \$30 shirt and you pay 90% of it: $0.9 \times 30 = 27$ dollars. A 4% tax then brings it to 104% of that, or $1.04 \times 27 = 28.08$ dollars.
      - title: Simple interest
        text: |
          **Interest** is the charge for using money. With **simple interest**, each year adds the same percent of the original amount, which is called the **principal**.

          Multiply the principal by the yearly rate and by the time in **years**. So \$200 at 7% for 2 years earns
          $$200 \times 0.07 \times 2 = 28$$
          dollars, and grows to \$228.
    problems:
      - id: sale-price
        title: A jacket on sale
        skill: 5
        variants:
          - {P: 80, d: 35}
          - {P: 140, d: 15}
          - {P: 65, d: 40}
        prompt: |
          A jacket priced at \$@{P} is marked @{d}% off. What is its sale price?
        number:
          answer: P - P * d / 100
          unit: $
          slips:
            - value: P * d / 100
              why: That is the amount saved, not the amount paid.
            - value: P - d
              why: That takes off @{d} dollars, in place of @{d} percent of the price.
        verify: near(answer / P, (100 - d) / 100)
        steps:
          - title: Turn the discount into dollars
            text: |
              It is a share of the full price: $@{d / 100} \times @{P} = @{P * d / 100}$.
          - title: Take it off the price
            text: |
              That leaves $@{P} - @{P * d / 100} = @{P - P * d / 100}$ dollars.
          - title: Check with the share that you pay
            text: |
              With @{d}% off, you pay the other @{100 - d}%.
              $$@{1 - d / 100} \times @{P} = @{P - P * d / 100}$$
        takeaway: A sale price is the original times the percent that is not taken off.
      - id: savings-balance
        title: A balance with simple interest
        skill: 6
        variants:
          - {P: 600, r: 4, t: 3}
          - {P: 1500, r: 3, t: 5}
          - {P: 850, r: 6, t: 4}
        let:
          y: P * r / 100
        prompt: |
          Ivy deposits @{money(P, 0)} at @{r}% simple interest per year. What is her balance after @{t} years?
        choice:
          show: '@{money(it, 0)}'
          right: {value: P + y * t}
          wrong:
            - value: y * t
              why: That is only the interest. Her deposit is still in the account.
            - value: P + y
              why: That adds a single year's interest.
            - value: (P + y) * t
              why: That multiplies the deposit by @{t} too, although she paid it in just once.
        verify: near(answer, iterate(f(x) = x + P / 100 * r, P, t))
        steps:
          - title: Find one year's interest
            text: |
              It is a percent of the deposit: $@{r / 100} \times @{P} = @{y}$ dollars.
          - title: Repeat it for each year
            text: |
              Simple interest pays the same every year, so the total is $@{t} \times @{y} = @{y * t}$ dollars.
          - title: Add the deposit
            text: |
              The balance includes both.
              $$@{P} + @{y * t} = @{P + y * t}$$
        takeaway: A balance is the principal plus all the interest earned.
      - id: discount-then-tax
        title: The total at the register
        skill: 5
        kind: chain
        variants:
          - {P: 60, d: 25, t: 8}
          - {P: 120, d: 30, t: 5}
          - {P: 45, d: 20, t: 6}
        let:
          sale: P * (100 - d) / 100
          tax: sale * t / 100
        prompt: |
          Headphones priced at \$@{P} are @{d}% off. Sales tax of @{t}% is charged on the sale price. What is the total?
        number:
          answer: sale + tax
          unit: $
          slips:
            - value: sale + P * t / 100
              why: That charges tax on the original price, which the customer never pays.
            - value: sale - tax
              why: That takes the tax off like a second discount. Tax is added.
        verify: near(answer / (1 + t / 100) / (1 - d / 100), P)
        steps:
          - title: Apply the discount
            text: |
              The customer pays @{100 - d}% of the marked price.
              $$@{1 - d / 100} \times @{P} = @{sale}$$
          - title: Find the tax on the new price
            text: |
              The sale price is now the whole.
              $$@{t / 100} \times @{sale} = @{fix(tax, 2)}$$
          - title: Add the tax
            text: |
              The total is $@{sale} + @{fix(tax, 2)} = @{fix(sale + tax, 2)}$ dollars.
        takeaway: Work out tax from the price after the discount.
      - id: loan-in-months
        title: Interest on a short loan
        skill: 6
        kind: chain
        variants:
          - {P: 2400, r: 8, m: 9}
          - {P: 1800, r: 10, m: 4}
          - {P: 3000, r: 6, m: 18}
        let:
          y: P * r / 100
        prompt: |
          Leo borrows @{money(P, 0)} at @{r}% simple interest per year, and repays it all at once after @{m} months. How much interest does he owe?
        number:
          answer: y * m / 12
          unit: $
          slips:
            - value: y * m
              why: That charges a full year's interest for every month.
            - value: y
              why: That is the interest for exactly 12 months.
        verify: near(answer / m / P * 1200, r)
        steps:
          - title: Find the interest for the period that the rate names
            text: |
              The rate is yearly, so a year costs $@{r / 100} \times @{P} = @{y}$ dollars.
          - title: Share it among the months
            text: |
              Simple interest builds up evenly, at $@{y} \div 12 = @{y / 12}$ dollars a month.
          - title: Charge for the months used
            text: |
              He keeps the money for @{m} of them.
              $$@{m} \times @{y / 12} = @{y * m / 12}$$
        takeaway: Put the rate and the time in matching units before multiplying.
      - id: rate-from-balance
        title: The rate behind a balance
        skill: 6
        kind: chain
        variants:
          - {P: 800, B: 920, t: 3}
          - {P: 1200, B: 1368, t: 4}
          - {P: 500, B: 650, t: 5}
        let:
          y: (B - P) / t
        prompt: |
          With simple interest, @{money(P, 0)} grows to @{money(B, 0)} in @{t} years. What is the yearly interest rate?
        number:
          answer: 100 * y / P
          unit: '%'
          slips:
            - value: 100 * (B - P) / P
              why: That is the growth over all @{t} years together.
            - value: 100 * y / B
              why: That compares a year's interest with the final balance. Simple interest is a percent of the principal.
        verify: near(P * (1 + answer * t / 100), B)
        steps:
          - title: Separate the interest from the principal
            text: |
              The account gained $@{B} - @{P} = @{B - P}$ dollars.
          - title: Find a single year's share
            text: |
              Every year earns the same: $@{B - P} \div @{t} = @{y}$ dollars.
          - title: Write it as a percent of the principal
            text: |
              The starting deposit is the whole.
              $$\frac{@{y}}{@{P}} = @{y / P} = @{100 * y / P}\%$$
        takeaway: The yearly rate is one year's interest divided by the principal.
