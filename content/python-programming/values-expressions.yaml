skills:
  - Work out arithmetic in the order that Python does
  - Split a number into groups and leftovers with floor division and remainder
  - Follow variables through a series of assignments
  - Predict the value and type that a conversion gives
  - Build a program that reads input, computes and prints
  - Predict what an f-string and its format specifiers print
lessons:
  - id: python-as-calculator
    title: Python as a Calculator
    cards:
      - title: Some operators go first
        text: |
          `print(...)` works out the **expression** in its parentheses and shows the result. Python applies operators by rank, called **precedence**:

          1. Anything in parentheses
          2. Powers: `2 ** 3` is 2 cubed
          3. A minus sign in front of a value
          4. Multiplying and dividing: `*`, `/`, `//`, `%`
          5. Adding and subtracting: `+`, `-`

          Operators that share rank 4 or rank 5 run from left to right.

          ```python
          print(50 - 5 * 2 ** 3)
          ```

          The power gives `8`, the product gives `40`, and the subtraction leaves `10`. Powers even outrank a leading minus: `-6 ** 2` is `-36`, but `(-6) ** 2` is `36`.
      - title: Two kinds of number
        text: |
          An **int** is a whole number with no decimal point, such as `7`. A **float** has a decimal point, such as `3.5` or `7.0`.

          Adding, subtracting or multiplying ints gives an int. But `/` **always gives a float**, even when it divides exactly, and arithmetic that mixes a float with an int gives a float too.

          ```python
          print(7 * 2)       # 14
          print(14 / 2)      # 7.0
          print(14 / 2 + 1)  # 8.0
          ```

          A `#` outside quotes makes Python ignore the rest of that line. We use these **comments** to show what a line prints.
      - title: Full groups and leftovers
        text: |
          **Floor division**, `//`, divides and rounds down, so it counts full groups. The **remainder** operator, `%`, gives what is left over. With ints, both give ints.

          Pack 20 eggs in cartons of 6. Three cartons hold 18, and 2 eggs are left. Given two values, `print` puts a space between them.

          ```python
          print(20 // 6, 20 % 6)    # 3 2
          print(-20 // 6, -20 % 6)  # -4 4
          ```

          Down means toward the lower number, so about −3.3 becomes −4. The remainder is still the number minus its full groups: $-20 - (-24) = 4$.
    problems:
      - id: three-operators
        title: Three operators on one line
        skill: 1
        variants:
          - {a: 20, b: 3, c: 4, d: 2}
          - {a: 30, b: 2, c: 7, d: 5}
          - {a: 25, b: 6, c: 3, d: 4}
        prompt: |
          What number does this print?

          ```python
          print(@{a} - @{b} * @{c} + @{d})
          ```
        number:
          answer: a - b * c + d
          slips:
            - value: (a - b) * c + d
              why: That works straight from left to right. Python multiplies `@{b} * @{c}` before it subtracts anything.
            - value: a - (b * c + d)
              why: That adds @{d} to the product before subtracting. `+` and `-` share a rank, so the one on the left runs first.
        run:
          python: prompt
        steps:
          - title: Find the operator with the highest rank
            text: |
              `*` outranks both `-` and `+`, so Python starts in the middle: `@{b} * @{c}` is `@{b * c}`. That leaves `@{a} - @{b * c} + @{d}`.
          - title: Break the tie between the other two
            text: |
              `-` and `+` share a rank, so the left one goes first.
              $$@{a} - @{b * c} = @{a - b * c}$$
          - title: Apply the operator that is left
            text: |
              The @{d} is added to that result, and `print` shows the total.
              $$@{a - b * c} + @{d} = @{a - b * c + d}$$
        takeaway: Multiply first, then take additions and subtractions together from left to right.
      - id: ways-to-divide
        title: Three ways to divide
        skill: 2
        variants:
          - {a: 17, b: 5}
          - {a: 23, b: 4}
          - {a: 38, b: 8}
        let:
          q: floor(a / b)
          r: mod(a, b)
        prompt: |
          Match each Python expression to its value.
        match:
          - left: '`@{a} / @{b}`'
            right: '`@{a / b}`'
            why: A single slash keeps the fraction and gives a float.
          - left: '`@{a} // @{b}`'
            right: '`@{q}`'
            why: Floor division counts the full groups of @{b} in @{a}.
          - left: '`@{a} % @{b}`'
            right: '`@{r}`'
            why: The full groups use up @{q * b}, which leaves @{r}.
          - left: '`@{b} % @{a}`'
            right: '`@{b}`'
            why: No group of @{a} fits into @{b}, so all @{b} are left over.
        run:
          python: |
            print(@{a} / @{b})
            print(@{a} // @{b})
            print(@{a} % @{b})
            print(@{b} % @{a})
        steps:
          - title: Start with ordinary division
            text: |
              One slash divides as a calculator does, fraction and all.
              $$@{a} \div @{b} = @{a / b}$$
          - title: Count only the full groups
            text: |
              Two slashes round that result down, so `@{a} // @{b}` is `@{q}`.
          - title: See what the groups leave behind
            text: |
              `@{a} % @{b}` takes away those @{q} groups of @{b} and keeps the rest.
              $$@{a} - @{q} \times @{b} = @{r}$$
          - title: Try the numbers the other way around
            text: |
              `@{b} % @{a}` makes groups of @{a} out of only @{b}. None can be filled, so nothing is taken away and the remainder is `@{b}`.
        takeaway: '`/` keeps the fraction, `//` counts full groups, and `%` gives what those groups leave.'
      - id: divide-then-multiply
        title: A slash and a star
        skill: 1
        kind: chain
        variants:
          - {a: 24, b: 4, c: 2}
          - {a: 36, b: 6, c: 3}
          - {a: 40, b: 2, c: 5}
        prompt: |
          Exactly what appears on the screen?

          ```python
          print(@{a} / @{b} * @{c})
          ```
        choice:
          right: '`@{a / b * c}.0`'
          wrong:
            - text: '`@{a / b * c}`'
              why: The size is right, but `/` gives a float even when it divides exactly, and multiplying keeps it a float.
            - text: '`@{a / (b * c)}.0`'
              why: That works out `@{b} * @{c}` first. `*` does not outrank `/`, so the division on the left goes first.
            - text: '`@{a / (b * c)}`'
              why: That multiplies before dividing, and also expects an int from `/`, which gives a float.
        run:
          python: prompt
        steps:
          - title: Compare the ranks of the two operators
            text: |
              `/` and `*` share a rank, so they run from left to right. Python reads the line as `(@{a} / @{b}) * @{c}`.
          - title: Divide, and note the kind of number
            text: |
              @{b} goes into @{a} exactly, but `/` still gives a float: `@{a / b}.0`.
          - title: Carry that kind through the product
            text: |
              A float times an int is a float, so `@{a / b}.0 * @{c}` prints as `@{a / b * c}.0`.
        takeaway: One `/` makes a float, and the decimal point stays through the arithmetic that follows.
      - id: fix-shared-bill
        title: Repairing a shared bill
        skill: 1
        variants:
          - {n: 3, p: 12, fee: 8, k: 4}
          - {n: 4, p: 15, fee: 10, k: 5}
          - {n: 2, p: 18, fee: 6, k: 3}
        prompt: |
          A group of @{k} friends orders @{n} pizzas at \$@{p} each, plus one \$@{fee} delivery fee. They split the whole bill equally. This line should print one share, but its result is too big.

          ```python
          print(@{n} * @{p} + @{fee} / @{k})
          ```

          Which expression should it print?
        choice:
          right: '`(@{n} * @{p} + @{fee}) / @{k}`'
          wrong:
            - text: '`@{n} * (@{p} + @{fee}) / @{k}`'
              why: That adds the fee to the price of every pizza, so delivery is paid @{n} times.
            - text: '`(@{n} * @{p}) + @{fee} / @{k}`'
              why: The product already ran before the addition, so these parentheses change nothing. Only the fee is shared.
            - text: '`@{n} * (@{p} / @{k}) + @{fee}`'
              why: That shares the pizzas, but then charges each friend the whole fee.
        run:
          python: |
            bill = sum([@{p}] * @{n} + [@{fee}])
            for code in [
                "(@{n} * @{p} + @{fee}) / @{k}",
                "@{n} * (@{p} + @{fee}) / @{k}",
                "(@{n} * @{p}) + @{fee} / @{k}",
                "@{n} * (@{p} / @{k}) + @{fee}",
            ]:
                if sum([eval(code)] * @{k}) == bill:
                    print(code)
        steps:
          - title: Find what the faulty line divides
            text: |
              `/` outranks `+`, so only the fee is split. Each friend is charged for all the pizzas.
              $$@{n * p} + \frac{@{fee}}{@{k}} = @{n * p + fee / k}$$
          - title: Write the whole bill by itself
            text: |
              The bill is `@{n} * @{p} + @{fee}`, or \$@{n * p + fee}. The product runs first, so the fee is added just once.
          - title: Make the division wait
            text: |
              Parentheses around the whole bill make Python finish it before dividing, as in `(@{n} * @{p} + @{fee}) / @{k}`.
              $$\frac{@{n * p} + @{fee}}{@{k}} = @{(n * p + fee) / k}$$
        takeaway: To divide a whole sum, put all of it in parentheses.
      - id: minus-and-powers
        title: Minus signs and powers
        skill: 1
        variants:
          - {a: 4, b: 5, c: 3}
          - {a: 5, b: 3, c: 4}
          - {a: 3, b: 4, c: 5}
        prompt: |
          Both squares here have a minus sign nearby. What number is printed?

          ```python
          print(-@{a} ** 2 + @{b} * (-@{c}) ** 2)
          ```
        number:
          answer: b * c^2 - a^2
          slips:
            - value: b * c^2 + a^2
              why: That squares the first minus sign too. Without parentheses, Python squares @{a} and then makes the result negative.
            - value: -b * c^2 - a^2
              why: That makes both squares negative. In `(-@{c}) ** 2` the sign is inside the parentheses, so it is squared away.
            - value: (b * c)^2 - a^2
              why: That multiplies by @{b} before squaring, but `**` outranks `*`.
        run:
          python: prompt
        steps:
          - title: Decide what the first power applies to
            text: |
              `**` outranks a leading minus, so `-@{a} ** 2` squares only the @{a}. The sign goes on afterward.
              $$-(@{a} \times @{a}) = -@{a^2}$$
          - title: See what the parentheses change
            text: |
              In `(-@{c}) ** 2`, the negative number is made first and all of it is squared.
              $$(-@{c}) \times (-@{c}) = @{c^2}$$
          - title: Multiply, then add
            text: |
              With the powers done, `*` is the highest rank left.
              $$-@{a^2} + @{b} \times @{c^2} = @{b * c^2 - a^2}$$
        takeaway: A minus sign written before a number is squared with it only when parentheses hold both.
      - id: stopwatch-minutes
        title: The minutes on a stopwatch
        skill: 2
        kind: chain
        variants:
          - {t: 8130}
          - {t: 12345}
          - {t: 9650}
        let:
          mins: floor(t / 60)
          hrs: floor(t / 3600)
        prompt: |
          A stopwatch has run for @{t} seconds. It shows the time as hours, minutes and seconds. Which expression gives the **minutes** part of the display?
        choice:
          right: '`@{t} // 60 % 60`'
          wrong:
            - text: '`@{t} % 60 // 60`'
              why: Taking the remainder first keeps only the @{mod(t, 60)} spare seconds. They hold no full minute, so this gives 0.
            - text: '`@{t} // 60 // 60`'
              why: That counts the full groups of 60 minutes, which is the hours part.
            - text: '`@{t} % 60 % 60`'
              why: That keeps what is left after the full minutes are taken out, which is the seconds part.
            - text: '`@{t} // 60`'
              why: That counts all @{mins} minutes, including the @{60 * hrs} that are already shown as hours.
        run:
          python: |
            h = m = s = 0
            for tick in range(@{t}):
                s += 1
                if s == 60:
                    s, m = 0, m + 1
                if m == 60:
                    m, h = 0, h + 1
            for rest in ["// 60 % 60", "% 60 // 60", "// 60 // 60", "% 60 % 60", "// 60"]:
                if eval("@{t} " + rest) == m:
                    print("@{t} " + rest)
        steps:
          - title: Count all the full minutes
            text: |
              A minute is a full group of 60 seconds, and `//` counts full groups. `@{t} // 60` is `@{mins}`.
          - title: Remove the minutes that make up hours
            text: |
              Every 60 of those minutes is shown as an hour. The minutes part is what the @{hrs} hours leave over, which is `@{mins} % 60`.
              $$@{mins} - @{hrs} \times 60 = @{mod(mins, 60)}$$
          - title: Join the two moves
            text: |
              `//` and `%` share a rank and run from left to right, so `@{t} // 60 % 60` does them in that order.
          - title: Rebuild the total as a check
            text: |
              The display reads @{hrs} h @{mod(mins, 60)} min @{mod(t, 60)} s. In seconds, that is
              $$@{hrs * 3600} + @{mod(mins, 60) * 60} + @{mod(t, 60)} = @{t}$$
        takeaway: Use `//` to drop the smaller units and `%` to drop the larger ones.
      - id: dividing-a-negative
        title: Dividing a negative number
        skill: 2
        kind: chain
        variants:
          - {a: -17, b: 5}
          - {a: -9, b: 4}
          - {a: -30, b: 7}
        let:
          q: floor(a / b)
          r: a - q * b
        prompt: |
          Which two numbers does this line print?

          ```python
          print(@{a} // @{b}, @{a} % @{b})
          ```
        choice:
          right: '`@{q} @{r}`'
          wrong:
            - text: '`@{q + 1} @{r - b}`'
              why: That rounds the quotient toward zero. `//` rounds down, which takes a negative quotient away from zero.
            - text: '`@{q + 1} @{b - r}`'
              why: That divides @{-a} by @{b} and puts the minus sign on the quotient afterward. The sign applies before `//` and `%` do.
            - text: '`@{q} @{b - r}`'
              why: The quotient is right, but that remainder belongs to positive @{-a}. Measure up from @{q * b} to @{a}.
        run:
          python: prompt
        steps:
          - title: Place the exact quotient between two integers
            text: |
              The leading minus outranks `//`, so the number being divided is @{a}.
              $$\frac{@{a}}{@{b}} \approx @{fix(a / b, 2)}$$
              That lies between @{q} and @{q + 1}.
          - title: Round the way that floor division does
            text: |
              `//` takes the lower of the two, even though the other is closer. So `@{a} // @{b}` is `@{q}`.
          - title: Find the remainder that goes with it
            text: |
              The full groups account for $@{q} \times @{b} = @{q * b}$. The remainder is the original number minus that.
              $$@{a} - (@{q * b}) = @{r}$$
              So the line prints `@{q} @{r}`.
        takeaway: Floor division rounds toward the lower number, so a positive divisor never leaves a negative remainder.
  - id: variables-and-types
    title: Variables and Types
    cards:
      - title: Assignment gives a value a name
        text: |
          A **variable** is a name for a value. In an **assignment**, Python works out the right side of `=` with the values that it has now, and then attaches the name on the left to the result. Lines run once each, from the top.

          ```python
          lives = 3
          start = lives
          lives = lives - 1
          print(lives, start)  # 2 3
          ```

          A name remembers only its latest value, not the formula that made it. So assigning to `lives` again leaves `start` alone. If you will need an old value later, save it under another name before you replace it.
      - title: A short way to update
        text: |
          Updating a variable is so common that it has a shorthand. For numbers, `n += 2` means `n = n + 2`, and `-=`, `*=` and `/=` work the same way. The whole right side is worked out before the update.

          To **trace** a program, write down the value after each line:

          | Line | `n` afterward |
          |---|---|
          | `n = 5` | `5` |
          | `n += 2` | `7` |
          | `n *= 1 + 2` | `21` |
      - title: Text is not a number
        text: |
          Every value has a **type**. Besides `int` and `float` there is `str`, a **string** of text in single or double quotes. `"25"` is two characters, not a number, though `print` shows it without its quotes.

          The type decides what an operator does. With strings, `+` joins and `*` repeats.

          ```python
          print(25 + 10)      # 35
          print("25" + "10")  # 2510
          print("25" * 2)     # 2525
          ```

          Adding a string and a number, as in `"25" + 10`, stops the program with a `TypeError`.
      - title: Converting makes a new value
        text: |
          `int()`, `float()` and `str()` each give back a value of their own type.

          | Call | Result |
          |---|---|
          | `int("25")` | `25` |
          | `float("25")` | `25.0` |
          | `str(25)` | `"25"` |
          | `int(2.9)` | `2` |
          | `int(-2.9)` | `-2` |

          Given a float, `int()` cuts off the fraction. Given a string, it accepts only a whole number with no decimal point, so `int("2.9")` stops with a `ValueError`.

          A conversion never changes the variable that you pass in. To keep the result, assign it: `age = int(age)`.
    problems:
      - id: price-changes-later
        title: A price that changes
        skill: 3
        variants:
          - {p: 5, n: 3, q: 8}
          - {p: 7, n: 4, q: 9}
          - {p: 12, n: 2, q: 10}
        prompt: |
          What number does this shopping program print?

          ```python
          price = @{p}
          total = price * @{n}
          price = @{q}
          print(total + price)
          ```
        number:
          answer: p * n + q
          slips:
            - value: q * n + q
              why: That recalculates `total` with the new price, as a spreadsheet would. Line 2 ran once, when `price` was @{p}.
            - value: p * n + p
              why: That uses the old price in the last line, but line 3 has replaced it with @{q}.
        run:
          python: prompt
        steps:
          - title: Work out line 2 with the values known then
            text: |
              At that moment `price` is `@{p}`, so `total` gets the value of `@{p} * @{n}`, which is `@{p * n}`.
          - title: See which name line 3 changes
            text: |
              Only the name on the left of `=` changes, so `price` becomes `@{q}`. Meanwhile `total` holds a number, not a formula, and stays `@{p * n}`.
          - title: Use the latest value of each name
            text: |
              The last line looks up both names as they are now.
              $$@{p * n} + @{q} = @{p * n + q}$$
        takeaway: An assignment stores a result, so later changes to its ingredients do not reach it.
      - id: score-updates
        title: A score updated three times
        skill: 3
        variants:
          - {s: 4, a: 3, b: 2, c: 5}
          - {s: 6, a: 2, b: 3, c: 7}
          - {s: 10, a: 5, b: 4, c: 9}
        let:
          s1: s + a
          s2: s1 * (b + 1)
        prompt: |
          A game keeps its score like this. What is the final score?

          ```python
          score = @{s}
          bonus = @{b}
          score += @{a}
          score *= bonus + 1
          score -= @{c}
          print(score)
          ```
        number:
          answer: s2 - c
          slips:
            - value: s1 * b + 1 - c
              why: That multiplies by `bonus` and adds 1 afterward. `*=` works out its whole right side first, so it multiplies by @{b + 1}.
            - value: s - c
              why: That starts each update from the original @{s}. Each one builds on the score that the line before left.
            - value: a * (b + 1) - c
              why: That reads `score += @{a}` as `score = @{a}`. It adds @{a} to the score that is already there.
        run:
          python: prompt
        steps:
          - title: Write the first update out in full
            text: |
              `score += @{a}` means `score = score + @{a}`, so the score becomes
              $$@{s} + @{a} = @{s1}$$
          - title: Finish the right side before multiplying
            text: |
              `*=` treats everything on its right as one value, as if `bonus + 1` were in parentheses.
              $$@{s1} \times (@{b} + 1) = @{s2}$$
          - title: Subtract from the newest score
            text: |
              The earlier scores have been replaced, so `-=` starts from @{s2}.
              $$@{s2} - @{c} = @{s2 - c}$$
        takeaway: An update such as `*=` combines the variable's current value with the whole of the right side.
      - id: four-conversions
        title: Four similar conversions
        skill: 4
        variants:
          - {w: 7, x: 7.8}
          - {w: 4, x: 4.6}
          - {w: 19, x: 19.75}
        prompt: |
          Match each conversion to its outcome. Quotes mark a string.
        match:
          - left: '`int(@{x})`'
            right: '`@{w}`'
            why: Given a float, `int()` cuts off the fraction.
          - left: '`float("@{x}")`'
            right: '`@{x}`'
            why: '`float()` reads the text as a number with a decimal point.'
          - left: '`str(@{x})`'
            right: '`"@{x}"`'
            why: '`str()` turns the number into the characters that spell it.'
          - left: '`int("@{x}")`'
            right: '`ValueError`'
            why: Given a string, `int()` needs a whole number, and this one has a decimal point.
        run:
          python: |
            import json
            print(json.dumps(int(@{x})))
            print(json.dumps(float("@{x}")))
            print(json.dumps(str(@{x})))
            print(json.dumps(int("@{x}")))
        steps:
          - title: Note the type that goes into each call
            text: |
              With quotes, `"@{x}"` is a string. Without them, `@{x}` is a float. The function's name tells you the type that comes out.
          - title: Do the conversions that lose nothing
            text: |
              `float()` reads the string as the number `@{x}`. `str()` goes the other way and gives the text `"@{x}"`.
          - title: Tell the two remaining calls apart
            text: |
              `int()` cuts the fraction off a float, so it gives `@{w}`, not `@{w + 1}`. It will not do that to text: the point in `"@{x}"` cannot be part of a whole number, so Python stops with a `ValueError`.
        takeaway: '`int()` trims a float, but refuses a string that has a decimal point.'
      - id: attempted-swap
        title: An attempt at a swap
        skill: 3
        variants:
          - {a: 3, b: 8}
          - {a: 9, b: 4}
          - {a: 15, b: 60}
        prompt: |
          A student wants two variables to trade values. What does her program print?

          ```python
          left = @{a}
          right = @{b}
          left = right
          right = left
          print(left, right)
          ```
        choice:
          right: '`@{b} @{b}`'
          wrong:
            - text: '`@{b} @{a}`'
              why: That is what she wanted, but `left` no longer holds @{a} when line 4 runs.
            - text: '`@{a} @{a}`'
              why: That copies in the wrong direction. The name before `=` is the one that changes.
            - text: '`@{a} @{b}`'
              why: That treats each assignment as a swap, so that two cancel out. An assignment changes only one name.
        run:
          python: prompt
        steps:
          - title: Run line 3 by itself
            text: |
              `left = right` looks up `right` and gives its value to `left`. Both are now `@{b}`, and no name holds the `@{a}`.
          - title: Run line 4 with the new values
            text: |
              `right = left` uses `left` as it is now, so `right` gets the value that it already had.

              | After | `left` | `right` |
              |---|---|---|
              | Line 2 | `@{a}` | `@{b}` |
              | Line 3 | `@{b}` | `@{b}` |
              | Line 4 | `@{b}` | `@{b}` |
          - title: Read the output and find the repair
            text: |
              The program prints `@{b} @{b}`. To swap, she could put `spare = left` before line 3 and finish with `right = spare`.
        takeaway: Assigning to a name replaces its old value, so save that value first if you still need it.
      - id: conversion-on-its-own
        title: A conversion on its own line
        skill: 4
        kind: chain
        variants:
          - {n: 12, k: 3}
          - {n: 40, k: 2}
          - {n: 7, k: 4}
        let:
          repeated: 'iterate(f(x) = x * (n < 10 ? 10 : 100) + n, 0, k)'
        prompt: |
          What is the outcome of running this program?

          ```python
          count = "@{n}"
          int(count)
          print(count * @{k})
          ```
        choice:
          right: It prints `@{repeated}`
          wrong:
            - text: It prints `@{n * k}`
              why: That assumes line 2 changes `count`. It makes an int, but nothing stores it.
            - text: It prints `@{n}@{k}`
              why: That joins the @{k} onto the text. `*` repeats a string; joining is what `+` does with two strings.
            - text: It stops with a `TypeError`
              why: Adding a string and an int is an error, but multiplying them is allowed and repeats the string.
        run:
          python: prompt
        steps:
          - title: Find the type that the variable starts with
            text: |
              The quotes make `"@{n}"` a string, even though it looks like a number.
          - title: Ask where the converted value goes
            text: |
              `int(count)` produces the int `@{n}`, but the line has no `=`, so that value is thrown away. `count` is still a string. Keeping it would take `count = int(count)`.
          - title: Apply the operator to that type
            text: |
              A string times @{k} is @{k} copies joined together, so the output is `@{repeated}`.
        takeaway: A conversion gives back a new value, and the variable changes only if you assign that value to it.
      - id: digits-there-and-back
        title: From number to text and back
        skill: 4
        kind: chain
        variants:
          - {x: 4.7, d: 5}
          - {x: 6.9, d: 2}
          - {x: 3.8, d: 1}
        let:
          w: floor(x)
          joined: 10 * w + d
        prompt: |
          Keep track of each value's type. What number comes out?

          ```python
          n = int(@{x})
          code = str(n) + "@{d}"
          print(int(code) + n)
          ```
        number:
          answer: joined + w
          slips:
            - value: 11 * (w + 1) + d
              why: That rounds @{x} up to @{w + 1}. `int()` cuts off the fraction, however large it is.
            - value: 2 * w + d
              why: That adds @{w} and @{d} in line 2. Both are strings there, so `+` joins them.
            - value: 10 * joined + w
              why: That joins again in line 3. After `int(code)`, both sides are ints, so `+` adds.
        run:
          python: prompt
        steps:
          - title: Convert the float
            text: |
              `int()` drops everything after the decimal point, so `n` is the int `@{w}`.
          - title: Check the types around the first plus
            text: |
              `str(n)` is `"@{w}"`, and `"@{d}"` is a string too. Between strings `+` joins, so `code` is `"@{joined}"`.
          - title: Check the types around the second plus
            text: |
              `int(code)` is the number @{joined}. `n` is still an int, since `str(n)` did not change it. Between numbers `+` adds.
              $$@{joined} + @{w} = @{joined + w}$$
        takeaway: The same `+` joins strings and adds numbers, so check the types on both sides every time.
      - id: rotate-three
        title: Passing three values around
        skill: 3
        kind: chain
        prompt: |
          A program starts like this.

          ```python
          a = 10
          b = 20
          c = 30
          ```

          Order the next four lines so that `a` ends as `30`, `b` as `10` and `c` as `20`.
        order:
          - text: '`spare = a`'
            why: It saves the 10 while `a` still holds it. Any other start loses a value or uses a name that does not exist yet.
          - text: '`a = c`'
            why: With the 10 safe in `spare`, `a` is free to take the 30.
          - text: '`c = b`'
            why: The 30 has been copied to `a`, so `c` is free to take the 20.
          - text: '`b = spare`'
            why: The 20 has been copied to `c`, so `b` can take the saved 10.
        run:
          python: |
            from itertools import permutations
            prompt
            for lines in permutations(["a = c", "b = spare", "c = b", "spare = a"]):
                v = {"a": a, "b": b, "c": c}
                try:
                    exec("\n".join(lines), v)
                except NameError:
                    continue
                if (v["a"], v["b"], v["c"]) == (30, 10, 20):
                    print("\n".join(lines))
        steps:
          - title: Find the line that destroys nothing
            text: |
              All three values are needed at the end, and each has only one name so far. Assigning to `a`, `b` or `c` would lose one, so begin with `spare = a`.
          - title: Overwrite the name that has a backup
            text: |
              The 10 now has two names, so `a = c` is safe. That gives the 30 two names, which makes `c = b` safe.
          - title: Bring back the saved value
            text: |
              The 20 is now in `c`, so `b = spare` completes the circle.

              | Line | `a` | `b` | `c` |
              |---|---|---|---|
              | `spare = a` | 10 | 20 | 30 |
              | `a = c` | 30 | 20 | 30 |
              | `c = b` | 30 | 20 | 20 |
              | `b = spare` | 30 | 10 | 20 |
        takeaway: Overwrite a variable only after the value that it holds has been copied somewhere else.
  - id: input-and-output
    title: Input and Tidy Output
    cards:
      - title: Read, convert, compute, print
        text: |
          `input()` waits for the user to type a line and gives it back as a **string**, even if it is all digits. Convert it with `int()` or `float()` before doing arithmetic.

          ```python
          text = input()
          weeks = int(text)
          days = weeks * 7
          print(days)
          ```

          Typing 3 prints `21`. The first two lines can be combined as `weeks = int(input())`, since the inner call runs first.

          Order matters. Using a name before any line has assigned it stops the program with a `NameError`.
      - title: Put values into text
        text: |
          An **f-string** has an `f` just before its opening quote. Python works out each expression in curly braces and puts the result in its place. Everything outside the braces is copied as written.

          ```python
          cats = 3
          print(f"{cats} cats")  # 3 cats
          print(f"{cats * 4}")   # 12
          print("{cats}")        # {cats}
          ```

          The last string has no `f`, so its braces are ordinary characters.
      - title: Choose how a number looks
        text: |
          Inside the braces, a colon starts a **format specifier**. It changes the text that is shown, never the variable.

          | In an f-string | Shows |
          |---|---|
          | `{2.678:.2f}` | `2.68` |
          | `{5:.2f}` | `5.00` |
          | `{0.25:.1%}` | `25.0%` |
          | `{48000:,}` | `48,000` |

          `.2f` rounds to exactly two decimal places, adding zeros if needed. `.1%` multiplies by 100, rounds to one place and adds a percent sign. Another digit gives another number of places. A comma separates the thousands.
      - title: Pad to a width
        text: |
          A number right after the colon is a **width**: the least number of characters to show, counting digits, commas and the decimal point. A shorter number gets spaces on its left, or zeros if the width starts with `0`. A `d` marks an int.

          ```python
          print(f"[{7:3d}]")      # [  7]
          print(f"[{7:03d}]")     # [007]
          print(f"[{2.5:6.2f}]")  # [  2.50]
          ```

          The parts combine in the order width, comma, decimal places, as in `9,.1f`. Python builds the digits first and pads last.
    problems:
      - id: inside-the-braces
        title: Inside and outside the braces
        skill: 6
        variants:
          - {a: 4, b: 5}
          - {a: 7, b: 2}
          - {a: 6, b: 8}
        prompt: |
          What text does the f-string produce?

          ```python
          a = @{a}
          b = @{b}
          print(f"{a} + b is {a + b}")
          ```
        choice:
          right: '`@{a} + b is @{a + b}`'
          wrong:
            - text: '`@{a} + @{b} is @{a + b}`'
              why: That fills in the `b` in the middle. It has no braces around it, so it is only a letter.
            - text: '`@{a} + b is @{a} + @{b}`'
              why: That swaps names for values but stops there. Python works out the whole expression in the braces.
            - text: '`{a} + b is {a + b}`'
              why: That is what a plain string would show. The `f` before the quote makes Python fill in the braces.
        run:
          python: prompt
        steps:
          - title: Find the parts that Python will work out
            text: |
              In an f-string only what is in braces counts as code. Here that is `{a}` and `{a + b}`.
          - title: Work out each of those parts
            text: |
              `{a}` becomes `@{a}`. Both names hold ints, so `{a + b}` adds them: $@{a} + @{b} = @{a + b}$.
          - title: Copy the rest as it stands
            text: |
              The `+ b is` between them is ordinary text, even though a variable is also called `b`. The output is `@{a} + b is @{a + b}`.
        takeaway: An f-string works out what is inside braces and copies everything else.
      - id: build-area-program
        title: Assembling a flooring program
        skill: 5
        prompt: |
          A program should read the side of a square floor in meters and print the cost of tiling it at \$30 per square meter. Put its lines in order.
        order:
          - text: '`text = input()`'
            why: It is the only line that needs no variable to exist already.
          - text: '`side = float(text)`'
            why: It needs `text`, and turns those characters into a number.
          - text: '`area = side ** 2`'
            why: Squaring needs the number in `side`.
          - text: '`cost = area * 30`'
            why: The price is per square meter, so it needs `area`.
          - text: '`print(cost)`'
            why: '`cost` can be shown only after it has been assigned.'
        run:
          python: |
            from itertools import permutations
            parts = ["area = side ** 2", "cost = area * 30", "print(cost)", "side = float(text)", "text = input()"]
            for lines in permutations(parts):
                shown = []
                try:
                    exec("\n".join(lines), {"input": lambda: "4", "print": shown.append})
                except NameError:
                    continue
                if shown == [480]:
                    print("\n".join(lines))
        steps:
          - title: Find the line that depends on no other
            text: |
              A name must be assigned before it is used. Only `text = input()` uses no variable, so it starts the program.
          - title: Follow each name to the line that uses it
            text: |
              `text` is a string, which `float(text)` turns into `side`. That is needed for `area`, and `area` is needed for `cost`.
          - title: End with the output, and try a value
            text: |
              `print(cost)` has to wait for `cost`. If the user types 4, then `side` is `4.0`, `area` is `16.0`, and the program prints `480.0`.
        takeaway: Each line must come after the lines that assign the names it uses.
      - id: four-formats
        title: One number in four formats
        skill: 6
        variants:
          - {x: 0.4768}
          - {x: 0.2583}
          - {x: 0.8691}
        prompt: |
          After `x = @{x}`, match each f-string to the text that it makes.
        match:
          - left: '`f"{x:.1f}"`'
            right: '`@{fix(x, 1)}`'
            why: '`.1f` rounds the number itself to one decimal place.'
          - left: '`f"{x:.2f}"`'
            right: '`@{fix(x, 2)}`'
            why: '`.2f` rounds the number itself to two decimal places.'
          - left: '`f"{x:.1%}"`'
            right: '`@{fix(100 * x, 1)}%`'
            why: '`.1%` multiplies by 100 and then keeps one decimal place.'
          - left: '`f"{x:.2%}"`'
            right: '`@{fix(100 * x, 2)}%`'
            why: '`.2%` counts its two decimal places after multiplying by 100.'
        run:
          python: |
            x = @{x}
            print(f"{x:.1f}")
            print(f"{x:.2f}")
            print(f"{x:.1%}")
            print(f"{x:.2%}")
        steps:
          - title: Read the last character of each specifier
            text: |
              An `f` shows the number at its own size, and a `%` shows it as a percentage. In both, the digit after the dot counts decimal places.
          - title: Round the plain versions
            text: |
              To one place, @{x} rounds to `@{fix(x, 1)}`. To two places it rounds to `@{fix(x, 2)}`.
          - title: Scale the percentages before rounding
            text: |
              A percentage counts hundredths.
              $$@{x} \times 100 = @{fix(100 * x, 2)}$$
              Two places keep all of that, `@{fix(100 * x, 2)}%`, and one place gives `@{fix(100 * x, 1)}%`.
        takeaway: In `.2f` and `.2%`, the digit counts the decimal places of the text that is shown.
      - id: two-typed-numbers
        title: Combining two typed numbers
        skill: 5
        kind: chain
        variants:
          - code: int(a + b)
            key: joined
            first: The parentheses run first, and `a + b` has a string on each side.
            second: Between strings `+` joins, giving `"62"`. Only then does `int()` convert, too late to add, so the program prints `62`.
          - code: int(a) + b
            key: error
            first: Only `a` is converted, so `+` has the int `6` on its left and the string `"2"` on its right.
            second: Python can add two numbers or join two strings, but will not guess with one of each. It stops with a `TypeError`.
          - code: int(a) + float(b)
            key: float
            first: Both are converted before `+` runs, so it has the int `6` on its left and the float `2.0` on its right.
            second: Between numbers `+` adds, and an int plus a float is a float. The program prints `8.0`.
        prompt: |
          The user types 6, presses Enter, and then types 2 and presses Enter. What does the program do?

          ```python
          a = input()
          b = input()
          print(@{code})
          ```
        choice:
          pick: key
          options:
            - id: int
              text: It prints `8`
              why: That needs both strings to become ints before the `+`, as in `int(a) + int(b)`.
            - id: float
              text: It prints `8.0`
              why: That needs two numbers, one of them a float. `input()` gives strings, and nothing here makes a float.
            - id: joined
              text: It prints `62`
              why: Joining needs a string on both sides of `+`, but `int(a)` has already made a number.
            - id: error
              text: It stops with a `TypeError`
              why: That happens when `+` has a string on one side and a number on the other. Here the two sides can be combined.
        run:
          python: |
            input = iter(["6", "2"]).__next__
            prompt
        steps:
          - title: Find the type of what was typed
            text: |
              `input()` always gives text, so `a` is `"6"` and `b` is `"2"`.
          - title: See what reaches the plus sign
            text: |
              Look at `@{code}`. @{first}
          - title: Let the types decide the outcome
            text: |
              @{second}
        takeaway: Convert each input to a number before it meets an arithmetic operator.
      - id: song-length
        title: Showing the length of a song
        skill: 6
        kind: chain
        variants:
          - {t: 185}
          - {t: 244}
          - {t: 123}
        let:
          mins: floor(t / 60)
          secs: mod(t, 60)
        prompt: |
          A music player turns a length in seconds into a label. What does it print?

          ```python
          t = @{t}
          print(f"{t // 60}:{t % 60:02d}")
          ```
        choice:
          right: '`@{mins}:0@{secs}`'
          wrong:
            - text: '`@{mins}:@{secs}`'
              why: That ignores `02d`, which pads the seconds to two characters.
            - text: '`0@{mins}:0@{secs}`'
              why: That pads the minutes too. A specifier affects only the braces that it is in.
            - text: '`@{mins}:@{secs}0`'
              why: That pads on the right, which would change the number. The zero goes on the left.
            - text: '`@{mins}:@{secs}.00`'
              why: That reads `02d` as `.2f`. With no dot before it, the 2 is a width, not a count of decimal places.
        run:
          python: prompt
        steps:
          - title: Tell the two colons apart
            text: |
              The first colon is outside the braces, so it is printed. The second is inside, so it starts the specifier `02d` for `t % 60`.
          - title: Work out both expressions
            text: |
              `@{t} // 60` counts @{mins} full minutes, and `@{t} % 60` gives the seconds left over.
              $$@{t} - @{mins} \times 60 = @{secs}$$
          - title: Apply the specifier to its own value
            text: |
              `02d` asks for at least two characters, with zeros on the left, so `@{secs}` becomes `0@{secs}`. The minutes have no specifier, and the label is `@{mins}:0@{secs}`.
        takeaway: A colon inside braces starts a specifier, which formats only the value in those braces.
      - id: checkout-order
        title: Three changes at the checkout
        skill: 5
        kind: chain
        prompt: |
          A checkout program reads a price and adjusts it for tax, shipping and a coupon. When the user types 70, it must print `71.00`. Put its lines in order.
        order:
          - text: '`cost = float(input())`'
            why: Every other line uses `cost`, so it must be assigned before them.
          - text: '`cost -= 10`'
            why: The coupon has to come off before the tax, taking 70 down to 60.
          - text: '`cost *= 1.05`'
            why: Taxing the reduced price of 60 gives 63.
          - text: '`cost += 8`'
            why: Added after the tax, shipping brings 63 up to exactly 71.
          - text: '`print(f"{cost:.2f}")`'
            why: It must show the cost with all three changes made.
        run:
          python: |
            from itertools import permutations
            parts = ["cost *= 1.05", "cost += 8", "cost -= 10", "cost = float(input())", 'print(f"{cost:.2f}")']
            for lines in permutations(parts):
                shown = []
                try:
                    exec("\n".join(lines), {"input": lambda: "70", "print": shown.append})
                except NameError:
                    continue
                if shown == ["71.00"]:
                    print("\n".join(lines))
        steps:
          - title: Fix the two ends of the program
            text: |
              Each update needs `cost` to exist, so the input line opens the program. The output must reflect the updates, so `print` closes it.
          - title: Work out how much tax was added
            text: |
              Without tax, the cost would be $70 - 10 + 8 = 68$ in any order. The target is 71, so the tax adds $71 - 68 = 3$.
          - title: Find the amount that was taxed
            text: |
              `*= 1.05` adds 5% of whatever `cost` holds at that moment.
              $$\frac{3}{0.05} = 60$$
              That is the price with the coupon taken off and the shipping not yet added.
          - title: Trace that order as a check
            text: |
              Subtract, multiply, then add.
              $$(70 - 10) \times 1.05 + 8 = 71$$
              The specifier `.2f` shows it as `71.00`.
        takeaway: Updates to one variable can run in any order without an error, so trace a value to find the order that is right.
      - id: receipt-padding
        title: Lining up a receipt
        skill: 6
        kind: chain
        variants:
          - {p: 617.25, n: 2, w: 12}
          - {p: 2500, n: 5, w: 14}
          - {p: 312.5, n: 4, w: 11}
        let:
          total: p * n
          digits: floor(log10(total)) + 1
          used: digits + 4
        prompt: |
          How many spaces does this program print between the `[` and the first digit?

          ```python
          total = @{p} * @{n}
          print(f"[{total:@{w},.2f}]")
          ```
        number:
          answer: w - used
          slips:
            - value: w
              why: That treats @{w} as the number of spaces to add. It is the width of the spaces and the number together.
            - value: w - used + 1
              why: That misses one character. The comma, the point and both decimal places all count toward the width.
            - value: w - digits - 2
              why: That counts only the @{digits + 2} digits. The comma and the point take up room too.
            - value: w - digits - 1
              why: That applies the width only to the part before the point. It covers the decimals as well.
        run:
          python: |
            show = print
            print = lambda text: show(text.count(" "))
            prompt
        steps:
          - title: Split the specifier into its parts
            text: |
              In `@{w},.2f`, the `@{w}` is the width, the comma separates thousands, and `.2f` asks for two decimal places.
          - title: Write the number before any padding
            text: |
              The total is $@{p} \times @{n} = @{total}$. With its comma and two decimal places, it reads `@{commas(total, 2)}`.
          - title: Count every character
            text: |
              There are @{digits} digits before the point and 2 after it, plus the comma and the point itself.
              $$@{digits} + 2 + 1 + 1 = @{used}$$
          - title: Fill the rest of the width
            text: |
              A number is pushed to the right of its width, so the unused places become spaces on its left.
              $$@{w} - @{used} = @{w - used}$$
        takeaway: A width counts every character of the formatted number, and padding fills only what is left.
