skills:
  - Put positive and negative integers in order
  - Measure the distance between integers with absolute value
  - Add and subtract signed integers
  - Multiply and divide signed integers
  - Raise positive and negative numbers to whole powers
  - Follow the order of operations
lessons:
  - id: the-number-line
    title: The Number Line
    cards:
      - title: Left is less
        text: |
          **Integers** are the whole numbers and their opposites. On a number line, a number is less than everything to its right.

          That makes $-4$ less than $-1$, even though 4 is more than 1. Think of temperature: four degrees below zero is colder than one degree below zero.
        figures:
          - alt: A number line from −5 to 5 with dots at −4 and −1.
            diagram: |
              numberline -5..5
              point -4,0 blue
              point -1,0 orange
      - title: Absolute value is a distance
        text: |
          The **absolute value** of a number is its distance from zero, so it is never negative. Both $|-6|$ and $|6|$ equal 6.

          For the distance between two numbers, subtract them and take the absolute value. From $-2$ to $5$ is
          $$|5 - (-2)| = 7$$
          That is 2 steps to reach zero, and 5 more.
    problems:
      - id: coldest-first
        title: Ranking winter temperatures
        skill: 1
        variants:
          - {a: -12, b: -5, c: 3}
          - {a: -9, b: -8, c: 6}
        prompt: |
          Four towns report their morning temperatures. Put them in order, coldest first.
        order:
          - text: '@{a} °C'
            why: It is the farthest below zero.
          - text: '@{b} °C'
            why: It is below zero too, but by only @{-b} degrees.
          - text: 0 °C
            why: Zero is warmer than every negative temperature.
          - text: '@{c} °C'
            why: It is the only reading above zero.
        steps:
          - title: Sort the readings by their side of zero
            text: |
              Both negative readings are colder than 0 °C, and @{c} °C is warmer than it.
          - title: Compare the two negative readings
            text: |
              Being @{-a} degrees below zero is colder than being @{-b} below, so $@{a} < @{b}$.
          - title: Read along the number line
            text: |
              From left to right,
              $$@{a} < @{b} < 0 < @{c}$$
        takeaway: Among negative numbers, the one farthest from zero is the least.
      - id: gull-and-diver
        title: From a gull down to a diver
        skill: 2
        variants:
          - {g: 14, d: -9}
          - {g: 25, d: -18}
          - {g: 7, d: -30}
        prompt: |
          A gull flies at an elevation of @{g} m, directly above a diver at @{d} m. Sea level is 0 m. How far apart are they?
        number:
          answer: g - d
          unit: m
          slips:
            - value: abs(g + d)
              why: That subtracts the two distances from sea level, which works only when both are on the same side of it.
        verify: answer == countOf(f(x) = x > d and x <= g, -50, 50)
        steps:
          - title: Measure each one from sea level
            text: |
              The gull is @{g} m above the water. The diver is $|@{d}| = @{-d}$ m below it.
          - title: Join the two stretches
            text: |
              They are on opposite sides of zero, so the trip from one to the other covers both.
              $$@{g} + @{-d} = @{g - d}\ \text{m}$$
          - title: Check by subtracting the elevations
            text: |
              Higher minus lower gives the same gap: $@{g} - (@{d}) = @{g - d}$.
        takeaway: When two numbers lie on opposite sides of zero, add their absolute values to get the distance.
      - id: bars-and-signs
        title: Minus signs inside and outside the bars
        skill: 2
        prompt: |
          Match each expression to its value.
        match:
          - left: $|-8|$
            right: '8'
            why: The number −8 is eight steps from zero.
          - left: $-|8|$
            right: '−8'
            why: The minus sign is outside the bars, so it acts after them.
          - left: $|3 - 8|$
            right: '5'
            why: Inside the bars is −5, which is five steps from zero.
          - left: $|3| - |-8|$
            right: '−5'
            why: The bars give 3 and 8, and the subtraction comes last.
        steps:
          - title: Work inside each pair of bars
            text: |
              Bars group like parentheses. Only one pair holds a calculation: $3 - 8 = -5$.
          - title: Replace each pair of bars by a distance
            text: |
              Distances have no sign, so $|-8| = 8$, $|-5| = 5$ and $|3| = 3$.
          - title: Apply whatever is left outside
            text: |
              A minus sign outside can still make the result negative.
              $$-|8| = -8$$
              $$|3| - |-8| = 3 - 8 = -5$$
        takeaway: Absolute value bars affect only what is between them.
      - id: least-in-disguise
        title: The least of four expressions
        skill: 1
        kind: chain
        variants:
          - {a: 7, b: 9, c: 11, d: 4}
          - {a: 6, b: 10, c: 15, d: 2}
          - {a: 12, b: 14, c: 20, d: 5}
        prompt: |
          Which of these has the **least** value?
        choice:
          right: {value: -a, text: '$-|-@{a}|$'}
          wrong:
            - value: b
              text: $|-@{b}|$
              why: The bars turn this into positive @{b}.
            - value: c - d
              text: $|@{d} - @{c}|$
              why: The inside is negative, but the bars make it a distance of @{c - d}.
            - value: -d
              text: $-@{d}$
              why: It is negative, but it lies to the right of $-@{a}$.
        verify: answer == min(-abs(-a), abs(-b), abs(d - c), -d)
        steps:
          - title: Simplify before you compare
            text: |
              Take each absolute value, then apply any sign outside it.
              $$\begin{aligned} -|-@{a}| &= @{-a} \\ |-@{b}| &= @{b} \\ |@{d} - @{c}| &= @{c - d} \end{aligned}$$
          - title: Set the positive values aside
            text: |
              Any negative number is less than any positive one. That leaves $-@{a}$ and $-@{d}$.
          - title: Choose the one farther left
            text: |
              It is farther from zero on the negative side, so $-@{a} < -@{d}$.
        takeaway: Reduce every expression to a plain integer before ranking them.
      - id: meeting-floor
        title: Halfway between two elevations
        skill: 2
        kind: chain
        variants:
          - {lo: -46, hi: 18}
          - {lo: -70, hi: 24}
          - {lo: -16, hi: 58}
        let:
          gap: hi - lo
        prompt: |
          A mine elevator runs between elevations of @{lo} m and @{hi} m. It stops exactly halfway. What is its elevation there?
        number:
          answer: lo + gap / 2
          unit: m
          slips:
            - value: gap / 2
              why: That is the distance from either end to the middle. It still has to be counted up from @{lo} m.
        verify: abs(answer - lo) == abs(answer - hi)
        steps:
          - title: Find the length of the shaft
            text: |
              It runs @{-lo} m up to an elevation of zero, and @{hi} m beyond.
              $$@{-lo} + @{hi} = @{gap}\ \text{m}$$
          - title: Take half of that length
            text: |
              The middle is $@{gap} \div 2 = @{gap / 2}$ m from each end.
          - title: Count down from the top
            text: |
              Going down moves left on the number line, and may carry you past zero.
              $$@{hi} - @{gap / 2} = @{lo + gap / 2}\ \text{m}$$
        takeaway: A distance tells how far to move, and a starting point turns it into a position.
  - id: signed-arithmetic
    title: Working with Signs
    cards:
      - title: Adding and subtracting are moves
        text: |
          Adding a positive number moves right on the number line, and adding a negative one moves left. So $-3 + 8 = 5$ and $-3 + (-8) = -11$.

          To subtract, **add the opposite**, which reverses the direction of the move. Taking away a debt leaves you better off:
          $$2 - (-6) = 2 + 6 = 8$$
      - title: Count the negative factors
        text: |
          To multiply or divide, work with the sizes and settle the sign separately. Each negative factor flips the sign once.

          An even number of negatives gives a positive result, and an odd number gives a negative one.
          $$(-4)(-5) = 20$$
          $$-20 \div 5 = -4$$
          An average is a total divided by a count, so it can be negative too.
    problems:
      - id: subtract-a-negative
        title: Subtracting a negative number
        skill: 3
        variants:
          - {a: -7, b: -12}
          - {a: -15, b: -6}
          - {a: 4, b: -13}
        prompt: |
          Find the value of $@{a} - (@{b})$.
        number:
          answer: a - b
          slips:
            - value: a + b
              why: That takes away positive @{-b}. Taking away a negative moves the other way, to the right.
        verify: answer + b == a
        steps:
          - title: Rewrite the subtraction as an addition
            text: |
              Subtracting a number is adding its opposite, and the opposite of @{b} is @{-b}.
              $$@{a} - (@{b}) = @{a} + @{-b}$$
          - title: Make the move on the number line
            text: |
              Start at @{a} and go @{-b} steps to the right. You land on @{a - b}.
          - title: Check by adding back
            text: |
              Putting back what was taken must return you to the start: $@{a - b} + (@{b}) = @{a}$.
        takeaway: Subtracting a negative number always makes the result greater.
      - id: signs-of-products
        title: Four products and quotients
        skill: 4
        variants:
          - {a: 12, b: 3}
          - {a: 20, b: 4}
        prompt: |
          Match each calculation to its result.
        match:
          - left: $-@{a} \times @{b}$
            right: '@{-a * b}'
            why: One negative factor makes the product negative.
          - left: $-@{a} \times (-@{b})$
            right: '@{a * b}'
            why: Two negative factors flip the sign twice.
          - left: $@{a} \div (-@{b})$
            right: '@{-a / b}'
            why: Only a negative number times @{-b} can give positive @{a}.
          - left: $-@{a} \div (-@{b})$
            right: '@{a / b}'
            why: It takes @{a / b} lots of @{-b} to make @{-a}.
        steps:
          - title: Find the sizes without the signs
            text: |
              Both products have size $@{a} \times @{b} = @{a * b}$, and both quotients have size $@{a} \div @{b} = @{a / b}$.
          - title: Count the negatives in each
            text: |
              With one negative number the result is negative. With two, the second flip undoes the first and the result is positive.
          - title: Check a quotient by multiplying back
            text: |
              A quotient times its divisor must give the number that was divided: $(@{-a / b})(-@{b}) = @{a}$.
        takeaway: Division follows the same sign rule as multiplication.
      - id: overdrawn-account
        title: A balance after three changes
        skill: 3
        variants:
          - {s: 35, w: 60, f: 12, d: 20}
          - {s: 18, w: 45, f: 15, d: 30}
          - {s: 50, w: 85, f: 10, d: 70}
        prompt: |
          An account holds \$@{s}. A bill takes out \$@{w}, the bank charges a \$@{f} fee, and then \$@{d} is paid in. What is the balance now? A negative balance means money owed.
        number:
          answer: s - w - f + d
          unit: $
          slips:
            - value: s - w + f + d
              why: That lets the fee shrink the debt. A fee on a negative balance pushes it farther below zero.
        verify: answer - d + f + w == s
        steps:
          - title: Take out the bill
            text: |
              It is more than the account holds, so the balance drops below zero.
              $$@{s} - @{w} = @{s - w}$$
          - title: Take out the fee
            text: |
              This is another move to the left.
              $$@{s - w} - @{f} = @{s - w - f}$$
          - title: Add the deposit
            text: |
              Money paid in moves the balance to the right.
              $$@{s - w - f} + @{d} = @{s - w - f + d}$$
        takeaway: Track a running total one move at a time, keeping its sign at each stage.
      - id: freezer-earlier
        title: Running a steady change backward
        skill: 4
        kind: chain
        variants:
          - {r: -3, h: 5, now: -8}
          - {r: -4, h: 6, now: -15}
          - {r: -2, h: 4, now: -11}
        let:
          change: r * h
        prompt: |
          A freezer's temperature has been changing by @{r} °C each hour. It is now @{now} °C. What was it @{h} hours **ago**?
        choice:
          show: '@{it} °C'
          right: {value: now - change}
          wrong:
            - value: now + change
              why: That runs the cooling forward. It is the temperature @{h} hours from now.
            - value: -change
              why: That is how much warmer it was, before starting from the present @{now} °C.
            - value: now - r
              why: That goes back only one hour.
        verify: iterate(f(x) = x + r, answer, h) == now
        steps:
          - title: Find the total change over that time
            text: |
              The same drop happened @{h} times.
              $$@{h} \times (@{r}) = @{change}$$
          - title: Undo the change
            text: |
              To go back in time, subtract it from the present reading.
              $$@{now} - (@{change}) = @{now - change}$$
          - title: Check the direction
            text: |
              The freezer has been cooling, so it must have been warmer before, and $@{now - change} > @{now}$.
        takeaway: To find an earlier value, subtract the change, sign and all.
      - id: missing-golf-round
        title: The round that sets an average
        skill: 4
        kind: chain
        variants:
          - {m: -2, a: 3, b: -5, c: -1}
          - {m: -3, a: -6, b: 2, c: -1}
          - {m: -1, a: -4, b: -5, c: 2}
        let:
          known: a + b + c
        prompt: |
          A golfer's four rounds average @{m}, measured from par. Three of her scores are @{a}, @{b} and @{c}. What is the fourth?
        number:
          answer: 4 * m - known
          slips:
            - value: m - known
              why: That makes the four scores add up to @{m}. It is their average that is @{m}.
            - value: 4 * m + known
              why: That adds the three known scores to the total, when they must be taken out of it.
        verify: mean([a, b, c, answer]) == m
        steps:
          - title: Turn the average into a total
            text: |
              The average is the total shared among four rounds.
              $$4 \times (@{m}) = @{4 * m}$$
          - title: Add the scores you know
            text: |
              Keep each score's sign.
              $$@{a} + @{par(b)} + @{par(c)} = @{known}$$
          - title: Find what is left for the last round
            text: |
              Take the known part out of the total.
              $$@{4 * m} - (@{known}) = @{4 * m - known}$$
        takeaway: An average times its count gives the total, for negative numbers too.
  - id: powers-and-order
    title: Powers and Order
    cards:
      - title: A power repeats a factor
        text: |
          In $2^5$ the **exponent** 5 says how many times the **base** 2 is used as a factor, so $2^5 = 32$.

          The exponent applies only to what it touches. Parentheses make the minus sign part of the base:
          $$(-7)^2 = (-7)(-7) = 49$$
          Without them, you square first and then take the opposite, so $-7^2 = -49$.
      - title: The order of operations
        text: |
          Everyone must get the same value from an expression, so the order is fixed.

          1. Parentheses, innermost first
          2. Powers
          3. Multiplication and division, left to right
          4. Addition and subtraction, left to right

          For example, the power goes first here, then the product:
          $$10 - 2 \times 3^2 = 10 - 18 = -8$$
    problems:
      - id: negative-base
        title: A power of a negative number
        skill: 5
        variants:
          - {b: -4, n: 3}
          - {b: -3, n: 4}
          - {b: -2, n: 7}
        prompt: |
          Evaluate $(@{b})^@{n}$.
        number:
          answer: b^n
          slips:
            - value: b * n
              why: That multiplies the base by the exponent. The exponent counts how many times @{b} is a factor.
            - value: -(b^n)
              why: The size is right, but there are @{n} negative factors, and each one flips the sign.
        verify: answer == iterate(f(x) = x * b, 1, n)
        steps:
          - title: Identify the factor that repeats
            text: |
              The parentheses include the minus sign, so @{b} is used as a factor @{n} times.
          - title: Multiply the sizes
            text: |
              Leaving the signs aside, $@{-b}^@{n} = @{(-b)^n}$.
          - title: Pair off the minus signs
            text: |
              Each pair makes a positive. With @{n} of them, @{mod(n, 2) == 0 ? "none" : "one"} is left over, so
              $$(@{b})^@{n} = @{b^n}$$
        takeaway: A negative base gives a positive value for an even exponent, and a negative one for an odd exponent.
      - id: left-to-right
        title: Dividing and multiplying in one line
        skill: 6
        variants:
          - {a: 48, b: 24, c: 4, d: 3}
          - {a: 60, b: 36, c: 6, d: 2}
          - {a: 50, b: 40, c: 5, d: 4}
        prompt: |
          What is the value of this expression?
          $$@{a} - @{b} \div @{c} \times @{d}$$
        choice:
          right: {value: a - b / c * d}
          wrong:
            - value: a - b / (c * d)
              why: That multiplies before dividing. They have equal rank, so the one on the left goes first.
            - value: (a - b) / c * d
              why: That starts with the subtraction, which must wait until last.
            - value: (a - b / c) * d
              why: That subtracts as soon as the division is done, ahead of the multiplication.
        verify: (a - answer) * c == b * d
        steps:
          - title: Decide which operation goes first
            text: |
              Division and multiplication outrank subtraction. Of those two, the division is on the left.
              $$@{b} \div @{c} = @{b / c}$$
          - title: Carry on to the right
            text: |
              The multiplication uses that result: $@{b / c} \times @{d} = @{b / c * d}$.
          - title: Finish with the lowest rank
            text: |
              Only the subtraction remains.
              $$@{a} - @{b / c * d} = @{a - b / c * d}$$
        takeaway: Multiplication does not outrank division, so take them as they come from the left.
      - id: stages-of-an-expression
        title: Simplifying one stage at a time
        skill: 6
        prompt: |
          Put the lines in the order they appear as you simplify this expression.
          $$5 + 2 \times (1 - 4)^2$$
        order:
          - text: $5 + 2 \times (-3)^2$
            why: The parentheses are worked out before anything else.
          - text: $5 + 2 \times 9$
            why: The base is now a single number, so it can be squared.
          - text: $5 + 18$
            why: The multiplication needed the value of the power.
          - text: $23$
            why: The addition has the lowest rank.
        steps:
          - title: Start inside the parentheses
            text: |
              They hold $1 - 4 = -3$, which becomes the base of the power.
          - title: Apply the exponent before the factor in front
            text: |
              The exponent touches only the parentheses, so $(-3)^2 = 9$. The 2 is not squared.
          - title: Multiply, and only then add
            text: |
              Adding $5 + 2$ early would break the order.
              $$5 + 2 \times 9 = 5 + 18 = 23$$
        takeaway: Do one operation on each line and copy the rest unchanged.
      - id: two-kinds-of-minus
        title: Powers with and without parentheses
        skill: 5
        kind: chain
        variants:
          - {a: 5, b: 2}
          - {a: 4, b: 3}
          - {a: 6, b: 2}
        prompt: |
          Evaluate this difference.
          $$-@{a}^2 - (-@{b})^3$$
        number:
          answer: b^3 - a^2
          slips:
            - value: a^2 + b^3
              why: That squares $-@{a}$. With no parentheses, only @{a} is squared and the minus sign stays.
            - value: -(a^2) - b^3
              why: That takes away @{b^3}. The cube is negative, so subtracting it adds @{b^3}.
        verify: answer + (-b) * (-b) * (-b) + a * a == 0
        steps:
          - title: See what each exponent touches
            text: |
              The square touches only @{a}, so the minus sign is applied afterward.
              $$-@{a}^2 = @{-(a^2)}$$
          - title: Work out the cube
            text: |
              Here the base is $-@{b}$, and three negative factors give a negative.
              $$(-@{b})^3 = @{-(b^3)}$$
          - title: Subtract by adding the opposite
            text: |
              Taking away @{-(b^3)} moves @{b^3} to the right.
              $$@{-(a^2)} + @{b^3} = @{b^3 - a^2}$$
        takeaway: A minus sign belongs to the base only when parentheses put it there.
      - id: place-the-parentheses
        title: Where the parentheses go
        skill: 6
        kind: chain
        variants:
          - {a: 7, b: 3, c: 2, d: 6}
          - {a: 9, b: 4, c: 3, d: 5}
          - {a: 5, b: 2, c: 4, d: 9}
        let:
          goal: a + b * (d - c)
        prompt: |
          Which expression equals @{goal}?
        choice:
          right: {value: a - b * (c - d), text: '$@{a} - @{b} \times (@{c} - @{d})$'}
          wrong:
            - value: (a - b) * c - d
              text: $(@{a} - @{b}) \times @{c} - @{d}$
              why: This starts from @{a - b} times @{c}, and ends at @{(a - b) * c - d}.
            - value: a - (b * c - d)
              text: $@{a} - (@{b} \times @{c} - @{d})$
              why: Inside the parentheses the product still goes first, so this is @{a - (b * c - d)}.
            - value: (a - b) * (c - d)
              text: $(@{a} - @{b}) \times (@{c} - @{d})$
              why: This is a positive times a negative, which gives @{(a - b) * (c - d)}.
        verify: answer == a + b * d - b * c
        steps:
          - title: Ask how subtracting could make the value grow
            text: |
              The target is far above @{a}. Subtraction raises a value only when the amount taken away is negative.
          - title: Find parentheses that make a large negative amount
            text: |
              Grouping the last two numbers gives $@{c} - @{d} = @{c - d}$, and then
              $$@{b} \times (@{c - d}) = @{b * (c - d)}$$
          - title: Finish that expression
            text: |
              Subtracting the negative product adds its size.
              $$@{a} - (@{b * (c - d)}) = @{goal}$$
        takeaway: Moving parentheses can change both the size and the sign of a result.
