skills:
  - Decide whether a comparison, or a chain of them, is True or False
  - Combine conditions with and, or and not
  - Find the branch that an if-elif-else chain takes
  - Read nested conditions by their indentation
  - Use truthiness and short-circuiting to predict a result
  - Find and repair a condition that is wrong at a boundary
lessons:
  - id: true-or-false
    title: True or False
    cards:
      - title: A comparison asks a question
        text: |
          A **comparison** gives `True` or `False`, the two values of type `bool`. Arithmetic on either side is done first.

          | Operator | Asks |
          |---|---|
          | `==` | equal? |
          | `!=` | different? |
          | `<`, `>` | less? greater? |
          | `<=`, `>=` | at most? at least? |

          One `=` assigns, while two compare. Numbers are compared by value, so `3 == 3.0` is `True`. A number never equals a string, so `3 == "3"` is `False`.
      - title: Chains describe a range
        text: |
          Comparisons can be **chained**. Python compares each pair of neighbors, and the chain is `True` only if every pair passes. Values that are not neighbors are never compared.

          ```python
          x = 4
          print(1 <= x < 4)  # False
          ```

          Here `1 <= x` passes, but `x < 4` fails. An end marked by `<=` belongs to the range (filled dot), and an end marked by `<` does not (open dot).
        figures:
          - alt: A number line is shaded from a filled dot at 1 to an open dot at 4.
            diagram: |
              numberline 0..6
              interval 1..4 open-right
      - title: Text is compared like words
        text: |
          Strings are compared one character at a time from the left, much as a dictionary orders words. The first difference settles it, however long the strings are.

          ```python
          print("apple" < "fig")  # True
          print("cat" < "car")    # False
          ```

          In the second line, `c` and `a` tie, and then `t` comes after `r`. Digits inside quotes are characters too, ordered from `"0"` up to `"9"`. Unlike in a dictionary, the capitals `A` to `Z` all come before the small letters, so `"Zoo" < "ant"` is `True`.
      - title: And, or, not
        text: |
          `p and q` is true when **both** are true. `p or q` is true when **at least one** is, so both is fine too. `not p` flips the result.

          Comparisons run first, then `not`, then `and`, and `or` goes last. Parentheses override that order.

          ```python
          n = 8
          print(not n > 5 or n == 8)
          ```

          The comparisons leave `not True or True`. The `not` flips only its neighbor, giving `False or True`, so the output is `True`.
    problems:
      - id: three-comparisons
        title: Three comparisons with twelve
        skill: 1
        prompt: |
          Which three results are printed, from top to bottom?

          ```python
          n = 12
          print(n >= 12)
          print(n != 12.0)
          print(n == "12")
          ```
        choice:
          right: '`True`, `False`, `False`'
          wrong:
            - text: '`False`, `False`, `False`'
              why: That reads `>=` as `>`. It means "at least", and 12 is at least 12.
            - text: '`True`, `True`, `False`'
              why: That treats `12` and `12.0` as different. Their types differ, but numbers are compared by value.
            - text: '`True`, `False`, `True`'
              why: That treats `"12"` as a number. The quotes make it text, which never equals a number.
        run:
          python: prompt
        steps:
          - title: Read the first operator in words
            text: |
              `>=` asks "greater than **or equal to**?" The two sides are equal, so `n >= 12` is `True`.
          - title: Compare the int with the float
            text: |
              `!=` asks whether the values differ. `12` and `12.0` are the same amount, so `n != 12.0` is `False`.
          - title: Compare the int with the string
            text: |
              `==` does not convert text for you. `"12"` is two characters, not an amount, so `n == "12"` is `False`.
        takeaway: An int can equal a float, but no number equals a string.
      - id: values-in-a-chain
        title: Counting the values that pass
        skill: 1
        variants:
          - {a: 3, b: 8}
          - {a: 10, b: 16}
          - {a: -2, b: 5}
        prompt: |
          For how many different int values of `n` is this condition `True`?

          ```python
          @{a} < n <= @{b}
          ```
        number:
          answer: b - a
          slips:
            - value: b - a + 1
              why: That counts @{a} too, but `@{a} < @{a}` is `False`.
            - value: b - a - 1
              why: That leaves out both ends. `<=` lets `n` be @{b} itself.
        run:
          python: |
            print(sum(@{a} < n <= @{b} for n in range(-100, 100)))
        steps:
          - title: Split the chain into two tests
            text: |
              A value has to pass both `@{a} < n` and `n <= @{b}`.
          - title: Try each end
            text: |
              @{a} is not less than itself, so the smallest int that passes is @{a + 1}. At the top, `<=` accepts equal values, so @{b} passes.
          - title: List the values and count them
            text: |
              The ints that pass are @{(a + 1):b}. That makes @{b - a} values.
        takeaway: In a chained range, `<=` includes its end value and `<` leaves it out.
      - id: rain-and-wind
        title: Four weather conditions
        skill: 2
        prompt: |
          The variables `rain` and `wind` each hold `True` or `False`. Match each condition to the phrase that describes **all** the cases in which it is true.
        match:
          - left: '`rain and wind`'
            right: Both are true
            why: '`and` fails as soon as either side is false.'
          - left: '`rain or wind`'
            right: At least one is true
            why: '`or` accepts either one alone, and also both together.'
          - left: '`not (rain or wind)`'
            right: Neither is true
            why: The `or` is false only with no rain and no wind, and `not` turns that one case true.
          - left: '`not (rain and wind)`'
            right: At most one is true
            why: It rules out only the case where both are true.
        run:
          python: |
            names = {(2,): "Both are true", (1, 2): "At least one is true", (0,): "Neither is true", (0, 1): "At most one is true"}
            for code in ["rain and wind", "rain or wind", "not (rain or wind)", "not (rain and wind)"]:
                counts = {r + w for r in (False, True) for w in (False, True) if eval(code, {"rain": r, "wind": w})}
                print(names[tuple(sorted(counts))])
        steps:
          - title: List every kind of day
            text: |
              Two variables give four cases. `and` needs both to be true, while `or` needs only one.

              | Day | `and` | `or` |
              |---|---|---|
              | Neither | `False` | `False` |
              | Rain only | `False` | `True` |
              | Wind only | `False` | `True` |
              | Both | `True` | `True` |
          - title: Flip the column for or
            text: |
              The parentheses make `not` flip the whole result. The `or` column is `False` only in the first row, so `not (rain or wind)` means neither.
          - title: Flip the column for and
            text: |
              The `and` column is `False` in three rows, so `not (rain and wind)` is true with neither or with just one of them: at most one.
        takeaway: '"Not both" is a weaker demand than "neither", and a table of cases shows the difference.'
      - id: comparing-digits-as-text
        title: Comparing two scores held as text
        skill: 1
        kind: chain
        variants:
          - {a: 9, b: 10, p: 9, q: 1, key: ft}
          - {a: 120, b: 35, p: 1, q: 3, key: tf}
          - {a: 4, b: 71, p: 4, q: 7, key: tt}
        prompt: |
          Two scores arrive as text. What does the program print?

          ```python
          a = "@{a}"
          b = "@{b}"
          print(a < b, int(a) < int(b))
          ```
        choice:
          pick: key
          options:
            - id: tt
              text: '`True True`'
              why: That expects the two tests to agree. As text, the first characters `@{p}` and `@{q}` decide, but as numbers the whole values do.
            - id: ff
              text: '`False False`'
              why: 'That misses that @{p < q ? "the first character of `a` comes earlier, which makes `a` the lesser string" : "`int()` brings back number order, in which `a` is the smaller"}.'
            - id: ft
              text: '`False True`'
              why: That does not compare the strings from the left. `@{p}` comes before `@{q}`, so `a < b` is `True`.
            - id: tf
              text: '`True False`'
              why: After `int()`, only the sizes of the numbers count, and @{a} is less than @{b}.
        run:
          python: prompt
        steps:
          - title: Check the types in each comparison
            text: |
              `a < b` compares the strings `"@{a}"` and `"@{b}"`. The second test converts first, so it compares numbers.
          - title: Compare the strings from the left
            text: |
              Their first characters already differ, so nothing else is looked at. `@{p}` comes @{p < q ? "before" : "after"} `@{q}`, which makes `a < b` give `@{p < q ? "True" : "False"}`.
          - title: Compare the numbers by size
            text: |
              @{a} is @{a < b ? "less" : "greater"} than @{b}, so the second result is `@{a < b ? "True" : "False"}`.
        takeaway: Text order can disagree with number order, so convert digits before comparing their sizes.
      - id: discount-rule
        title: Who gets the discount
        skill: 2
        kind: chain
        prompt: |
          These two discount rules differ only in their parentheses. What is printed?

          ```python
          age = 9
          day = "Sat"
          kid = age < 12
          old = age >= 65
          quiet = day == "Tue"
          a = kid or old and quiet
          b = (kid or old) and quiet
          print(a, b)
          ```
        choice:
          right: '`True False`'
          wrong:
            - text: '`False False`'
              why: That works out `a` from left to right. `and` outranks `or`, so `old and quiet` is grouped together.
            - text: '`True True`'
              why: That lets `kid` settle `b` too. There the parentheses are only one side of an `and`, whose other side is false.
            - text: '`False True`'
              why: That swaps the two groupings. It is `b`, not `a`, that demands a quiet day from everyone.
        run:
          python: prompt
        steps:
          - title: Turn each comparison into a bool
            text: |
              An age of 9 is under 12 and not 65 or more, so `kid` is `True` and `old` is `False`. The day is not `"Tue"`, so `quiet` is `False`.
          - title: Group the rule that has no parentheses
            text: |
              `and` outranks `or`, so `a` means `kid or (old and quiet)`. That is `True or False`, which is `True`.
          - title: Follow the parentheses in the other rule
            text: |
              `(kid or old)` is `True`, but now it has to be combined with `quiet`. `True and False` is `False`, so the output is `True False`.
        takeaway: '`and` groups before `or`, just as multiplication groups before addition.'
      - id: outside-the-range
        title: An alarm for the opposite case
        skill: 2
        kind: chain
        variants:
          - {lo: 2, hi: 8}
          - {lo: 18, hi: 25}
          - {lo: 35, hi: 40}
        prompt: |
          A lab sample is safe when its temperature passes `@{lo} <= t < @{hi}`. An alarm must ring for every other value of `t`, and only for those. Which condition should the alarm use?
        choice:
          right: '`t < @{lo} or t >= @{hi}`'
          wrong:
            - text: '`t < @{lo} and t >= @{hi}`'
              why: No temperature is too low and too high at once, so this alarm never rings.
            - text: '`t <= @{lo} or t > @{hi}`'
              why: That keeps the "or equal" at the same end. It rings at @{lo}, which is safe, and is silent at @{hi}, which is not.
            - text: '`t < @{lo} or t > @{hi}`'
              why: That is silent at exactly @{hi}, which fails the safe test `t < @{hi}`.
            - text: '`@{lo} > t >= @{hi}`'
              why: A chain needs both of its tests to pass, and nothing is below @{lo} and also at least @{hi}.
        run:
          python: |
            for code in ["t < @{lo} or t >= @{hi}", "t < @{lo} and t >= @{hi}", "t <= @{lo} or t > @{hi}", "t < @{lo} or t > @{hi}", "@{lo} > t >= @{hi}"]:
                if all(eval(code, {"t": t}) != (@{lo} <= t < @{hi}) for t in range(-10, 60)):
                    print(code)
        steps:
          - title: Write the chain as two separate demands
            text: |
              Safe means `t >= @{lo} and t < @{hi}`. Both parts have to hold.
          - title: Say how each demand can fail
            text: |
              The opposite of "at least @{lo}" is `t < @{lo}`. The opposite of "below @{hi}" is `t >= @{hi}`, since @{hi} is not below itself.
          - title: Choose the word that joins them
            text: |
              One failure is enough to make the sample unsafe, so the alarm uses `t < @{lo} or t >= @{hi}`. It is silent at @{lo} and rings at @{hi}, as it should.
        takeaway: To reverse an `and`, reverse each comparison and join them with `or`.
      - id: all-different-chain
        title: A test for three different dice
        skill: 1
        kind: chain
        variants:
          - {x: 4, y: 2, z: 6}
          - {x: 1, y: 5, z: 3}
          - {x: 6, y: 3, z: 2}
        prompt: |
          A game uses this line to check that three dice are **all different**, but it has a bug.

          ```python
          print(a != b != c)
          ```

          For which values of `a`, `b` and `c`, in that order, does it print the wrong verdict?
        choice:
          right: '`@{x}, @{y}, @{x}`'
          wrong:
            - text: '`@{x}, @{x}, @{y}`'
              why: Here `a != b` fails, so the line prints `False`, which is the correct verdict.
            - text: '`@{y}, @{x}, @{x}`'
              why: The chain does compare `b` with `c`, so it spots this pair and correctly prints `False`.
            - text: '`@{x}, @{y}, @{z}`'
              why: The line prints `True`, and these dice really are all different.
            - text: '`@{x}, @{x}, @{x}`'
              why: Two failed tests do not cancel out. The chain prints `False`, which is correct.
        run:
          python: |
            for code in ["@{x}, @{y}, @{x}", "@{x}, @{x}, @{y}", "@{y}, @{x}, @{x}", "@{x}, @{y}, @{z}", "@{x}, @{x}, @{x}"]:
                a, b, c = eval(code)
                if (a != b != c) != (len({a, b, c}) == 3):
                    print(code)
        steps:
          - title: List the comparisons that the chain makes
            text: |
              A chain compares only neighbors, so the line means `a != b and b != c`.
          - title: Find the pair that it never checks
            text: |
              Three dice form three pairs. The pair `a` and `c` is missing, so the bug shows when those two match while `b` differs from them.
          - title: Try such a roll, then repair the line
            text: |
              `@{x} != @{y} != @{x}` passes both tests and prints `True`, although two dice show @{x}. A correct test is `a != b != c and a != c`.
        takeaway: A chain tests neighbors only, so `a != b != c` says nothing about `a` and `c`.
  - id: choosing-a-branch
    title: Choosing a Branch
    cards:
      - title: The first true test wins
        text: |
          `if` runs the indented lines below it when its condition is true. Each `elif` ("else if") is tried only when everything above it has failed, and `else` catches the rest.

          ```python
          wind = 45
          if wind > 60:
              print("storm")
          elif wind > 30:
              print("windy")
          else:
              print("calm")
          ```

          The first test fails and the second passes, so this prints `windy`. **At most one** branch of a chain runs, so when tests overlap, put the narrowest first.
        figures:
          - alt: A flowchart. If wind is over 60, the result is storm. If not, and wind is over 30, it is windy. Otherwise it is calm.
            diagram: |
              rect 0,4.6 3.6,5.7 "wind > 60?"
              rect 0,2.3 3.6,3.4 "wind > 30?"
              rect 0.6,0 3,1.1 "calm"
              rect 6,4.6 8.4,5.7 "storm"
              rect 6,2.3 8.4,3.4 "windy" green fill
              arrow 3.6,5.15 6,5.15 "yes" mid above
              arrow 3.6,2.85 6,2.85 "yes" green mid above
              arrow 1.8,4.6 1.8,3.4 "no" green mid left
              arrow 1.8,2.3 1.8,1.1 "no" mid left
              height 180
      - title: A new if starts a new decision
        text: |
          Unlike `elif`, a second `if` is always tested, using the values that the variables have at that moment. An `elif` or `else` continues only the decision directly above it.

          ```python
          n = 7
          if n > 5:
              n -= 4
          if n < 5:
              n *= 10
          print(n)  # 30
          ```

          The first decision lowers `n` to 3, so the second passes as well. With `elif` in place of the second `if`, the output would be `3`.
      - title: Test at the boundary
        text: |
          A **boundary** is the value at which a rule changes, and it is where conditions most often go wrong.

          | Wording | Test |
          |---|---|
          | over 16 | `age > 16` |
          | 16 or more | `age >= 16` |
          | under 16 | `age < 16` |
          | at most 16 | `age <= 16` |

          Try three values: just below, exactly on, and just above. If "16 or more may drive" is coded as `age > 16`, then 15 and 17 both work. Only 16 reveals the bug.
    problems:
      - id: battery-label
        title: Labeling a battery level
        skill: 3
        variants:
          - level: 85
            key: high
            trace: The very first test, `85 >= 70`, passes.
            rest: The level would pass both `elif` tests too, but they are never tried.
          - level: 40
            key: fair
            trace: '`40 >= 70` fails. Next, `40 >= 40` passes, because `>=` accepts equal values.'
            rest: The level is over 10 too, but that test is never reached.
          - level: 10
            key: empty
            trace: '`10 >= 70` and `10 >= 40` fail. So does `10 > 10`, because `>` rejects equal values.'
            rest: With no test passed, the `else` branch takes over.
        prompt: |
          What is the complete output of this battery monitor?

          ```python
          level = @{level}
          if level >= 70:
              print("high")
          elif level >= 40:
              print("fair")
          elif level > 10:
              print("low")
          else:
              print("empty")
          ```
        choice:
          pick: key
          options:
            - id: high
              text: '`high`'
              why: That branch needs at least 70, and @{level} falls short.
            - id: fair
              text: '`fair`'
              why: That branch runs only when the level fails the first test and passes the second, so from 40 to 69.
            - id: low
              text: '`low`'
              why: That branch runs only when the level is strictly over 10 and has failed both earlier tests, so from 11 to 39.
            - id: empty
              text: '`empty`'
              why: '`else` runs only when every test has failed, and @{level} passes one.'
            - id: several
              text: More than one word
              why: That would take separate `if` statements. One chain never runs more than one branch.
        run:
          python: prompt
        steps:
          - title: Count the decisions
            text: |
              There is a single `if`, and the `elif` and `else` lines all continue it. So exactly one of the four words is printed.
          - title: Try the tests from the top
            text: |
              @{trace}
          - title: Run that branch and leave the chain
            text: |
              @{rest} The output is `@{key}`.
        takeaway: A chain runs the first branch whose test passes and skips all the others.
      - id: bag-limit
        title: A bag at the weight limit
        skill: 6
        variants:
          - {w: 23}
          - {w: 15}
          - {w: 32}
        prompt: |
          A bag flies free if it weighs **at most** @{w} kg. The scale gives `kg` as a float, to one decimal place. One passenger was charged by mistake.

          ```python
          if kg < @{w}:
              fee = 0
          else:
              fee = 60
          ```

          Which condition is right for every weight?
        choice:
          right: '`kg <= @{w}`'
          wrong:
            - text: '`kg < @{w + 1}`'
              why: That works for whole numbers only. It would let a bag of @{w + 0.5} kg fly free.
            - text: '`kg == @{w}`'
              why: That frees a bag of exactly @{w} kg, but now charges every lighter one.
            - text: '`kg >= @{w}`'
              why: That means "at least", so heavy bags would fly free and light ones would pay.
            - text: '`kg <= @{w - 1}`'
              why: That moves the limit the wrong way, and still charges a bag of @{w} kg.
        run:
          python: |
            for code in ["kg <= @{w}", "kg < @{w + 1}", "kg == @{w}", "kg >= @{w}", "kg <= @{w - 1}"]:
                free = [n for n in range(500) if eval(code, {"kg": n / 10})]
                if free == list(range(@{w} * 10 + 1)):
                    print(code)
        steps:
          - title: Try a bag that is exactly on the limit
            text: |
              "At most @{w}" includes @{w} itself. But `@{w}.0 < @{w}` is `False`, so that bag lands in the `else` branch and pays.
          - title: Let in that value and no others
            text: |
              Every other weight is already treated correctly. Changing `<` to `<=` adds just the boundary.
          - title: Test on both sides of the limit
            text: |
              With `kg <= @{w}`, bags of @{fix(w - 0.1, 1)} kg and @{w}.0 kg are free, and one of @{fix(w + 0.1, 1)} kg pays. Raising the number to @{w + 1} instead would let that last bag through.
        takeaway: To include a boundary, change the operator and keep the number, so that fractions are still handled correctly.
      - id: stacked-bonuses
        title: Adding up the bonuses
        skill: 3
        variants:
          - {s: 95, a: 10, b: 5, c: 20, d: 1}
          - {s: 82, a: 4, b: 7, c: 15, d: 2}
          - {s: 88, a: 6, b: 3, c: 30, d: 5}
        prompt: |
          Look closely at the first word of each test. What bonus is printed?

          ```python
          score = @{s}
          bonus = 0
          if score > 50:
              bonus += @{a}
          if score > 60:
              bonus += @{b}
          elif score > 80:
              bonus += @{c}
          else:
              bonus += @{d}
          print(bonus)
          ```
        number:
          answer: a + b
          slips:
            - value: a
              why: That treats all the tests as one chain. The second `if` starts a new decision, so it is tested too.
            - value: a + b + c
              why: That runs every branch whose test is true. The `elif` is skipped once `score > 60` has passed.
            - value: a + c
              why: That picks the test that fits @{s} most closely. Python takes the first one that passes, which is `score > 60`.
        run:
          python: prompt
        steps:
          - title: Split the code into separate decisions
            text: |
              The word `if` appears twice, so there are two decisions. The first stands alone, and the second owns the `elif` and the `else`.
          - title: Make the first decision
            text: |
              `@{s} > 50` is true, so `bonus` goes from 0 to @{a}.
          - title: Make the second decision
            text: |
              `@{s} > 60` is true, so that branch runs and the chain ends. The test `score > 80` is never tried, though it would pass.
              $$@{a} + @{b} = @{a + b}$$
        takeaway: Every `if` is tested afresh, but an `elif` is reached only if the tests before it in its own chain fail.
      - id: gap-between-bands
        title: The age that gets the wrong ticket
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 13, c: 20}
          - {a: 3, b: 12, c: 18}
          - {a: 6, b: 16, c: 26}
        prompt: |
          A museum admits children under @{a} free. It charges \$4 from age @{a} to @{b - 1}, \$7 from @{b} to @{c - 1}, and \$12 from @{c} up.

          ```python
          if age < @{a}:
              price = 0
          elif @{a} <= age < @{b}:
              price = 4
          elif @{b} < age < @{c}:
              price = 7
          else:
              price = 12
          ```

          Exactly one whole-number age is charged wrongly. Which age?
        number:
          answer: b
          slips:
            - value: c
              why: Age @{c} does fail all three tests, but that sends it to the \$12 branch, where it belongs.
            - value: a
              why: Age @{a} fails the first test, but `@{a} <= age` takes it in at the correct \$4.
            - value: b - 1
              why: Age @{b - 1} is below @{b}, so it passes the second test and correctly pays \$4.
        run:
          python: |
            source = """
            prompt
            """
            wanted = [0] * @{a} + [4] * (@{b} - @{a}) + [7] * (@{c} - @{b}) + [12] * 60
            for age, fair in enumerate(wanted):
                v = {"age": age}
                exec(source, v)
                if v["price"] != fair:
                    print(age)
        steps:
          - title: Pick the ages that are worth testing
            text: |
              A mix-up between `<` and `<=` matters only where the two sides are equal. So try the ages at which the price changes: @{a}, @{b} and @{c}.
          - title: Send each one down the chain
            text: |
              Age @{a} passes the second test. Ages @{b} and @{c} pass none, so both reach `else`.

              | Age | Charged | Should be |
              |---|---|---|
              | @{a} | \$4 | \$4 |
              | @{b} | \$12 | \$7 |
              | @{c} | \$12 | \$12 |
          - title: Explain the mismatch
            text: |
              Both `age < @{b}` and `@{b} < age` leave out @{b}, so it falls between the two bands. Writing `@{b} <= age < @{c}` closes the gap.
        takeaway: Each boundary has to belong to one of its two neighboring ranges, or it drops through to `else`.
      - id: changing-between-tests
        title: A value that changes between tests
        skill: 3
        kind: chain
        variants:
          - {n: 14, k: 10, a: 5}
          - {n: 22, k: 15, a: 4}
          - {n: 18, k: 12, a: 7}
        prompt: |
          The variable that is tested here also gets updated. What is its final value?

          ```python
          n = @{n}
          if n % 2 == 0:
              n = n // 2
          if n > @{k}:
              n = n - @{a}
          else:
              n = n * 3
          print(n)
          ```
        number:
          answer: 3 * n / 2
          slips:
            - value: n / 2
              why: That skips the `else` because the first test passed. The `else` belongs only to the second `if`.
            - value: n / 2 - a
              why: That tests the original @{n} against @{k}. By then `n` has been halved to @{n / 2}.
            - value: n - a
              why: That skips the first branch. `@{n} % 2` is the remainder, 0, so the test passes.
        run:
          python: prompt
        steps:
          - title: Work out the first condition
            text: |
              @{n} is even, so `n % 2` is `0` and the test passes. `n` becomes `@{n} // 2`, which is `@{n / 2}`.
          - title: Test again with the current value
            text: |
              The second `if` is a new decision, and it sees the new `n`. `@{n / 2} > @{k}` is `False`.
          - title: Follow that decision to its other branch
            text: |
              The `else` belongs to the test that just failed, so it runs, whatever happened in the first decision.
              $$@{n / 2} \times 3 = @{3 * n / 2}$$
        takeaway: A condition uses the values that exist when Python reaches it, not those from the start of the program.
      - id: leap-year-order
        title: Ordering the leap year tests
        skill: 3
        kind: chain
        prompt: |
          February has 29 days when the year `y` is a multiple of 4. Multiples of 100 are an exception and have 28, unless they are also multiples of 400. In all other years it has 28.

          Order these cases so that they work as one `if`-`elif`-`else` chain.
        order:
          - text: '`y % 400 == 0` gives 29'
            why: A year such as 2000 passes all three tests, so its own case has to be tried before the others.
          - text: '`y % 100 == 0` gives 28'
            why: With multiples of 400 gone, this catches years such as 1900 before the test for 4 can claim them.
          - text: '`y % 4 == 0` gives 29'
            why: This wide test is safe only when the century years have been dealt with.
          - text: '`else` gives 28'
            why: It has no test, so it takes whatever the three tests leave.
        run:
          python: |
            from itertools import permutations
            from calendar import monthrange
            cases = [("else", 28), ("y % 100 == 0", 28), ("y % 4 == 0", 29), ("y % 400 == 0", 29)]
            for chain in permutations(cases):
                def days(y):
                    return next(d for test, d in chain if test == "else" or eval(test, {"y": y}))
                if all(days(y) == monthrange(y, 2)[1] for y in [1900, 2000, 2023, 2024, 2100, 2400]):
                    for test, d in chain:
                        print(test)
        steps:
          - title: See how the tests overlap
            text: |
              Every multiple of 400 is a multiple of 100, and every multiple of 100 is a multiple of 4. A chain stops at the first test that passes, so a wide test placed early hides the narrower ones.
          - title: Use a year that passes two tests
            text: |
              1900 is a multiple of both 100 and 4, and needs 28 days. So the test for 100 goes above the test for 4.
          - title: Use a year that passes all three
            text: |
              2000 needs 29 days, but the test for 100 would give it 28. So the test for 400 goes higher still.
          - title: Place the case that has no test
            text: |
              A year such as 2023 fails the tests for 400, 100 and 4 in turn, and the `else` at the bottom gives it 28.
        takeaway: In a chain, put each exception above the rule that it is an exception to.
  - id: nesting-and-truthiness
    title: Nesting and Shortcuts
    cards:
      - title: Indentation shows what belongs where
        text: |
          The indented lines under an `if` form its **block**, which ends when the indentation does. A block can hold another `if`, which is reached only when the outer test passes.

          ```python
          fuel = 5
          if fuel > 0:
              if fuel > 20:
                  print("drive")
          else:
              print("walk")
          print("bye")
          ```

          An `else` belongs to the `if` that it **lines up with**, here the outer one. The outer test passes and the inner one fails, so only `bye` is printed.
      - title: Any value can be a condition
        text: |
          When a condition is not a bool, Python asks whether the value is zero or empty. `0`, `0.0` and the empty string `""` count as false, and are called **falsy**. Every other number and string is **truthy**.

          ```python
          name = ""
          if name:
              print("Hi", name)
          else:
              print("No name")
          ```

          This prints `No name`. Python never reads what a string says. It checks only whether there are any characters, so even `"no"` is truthy.
      - title: And and or stop early
        text: |
          Python works out the left side first, and skips the right side if the outcome is already settled. This is **short-circuiting**. The result is the last value that it looked at, which need not be a bool.

          | Left side | `x and y` | `x or y` |
          |---|---|---|
          | `x` is falsy | `x` | `y` |
          | `x` is truthy | `y` | `x` |

          So `"" or "Guest"` gives `"Guest"`. Skipped code cannot cause an error: `1 / 0` alone stops with a `ZeroDivisionError`, but `True or 1 / 0` is just `True`.
    problems:
      - id: three-depths
        title: Updates at three depths
        skill: 4
        variants:
          - {n: 7, a: 20, b: 5, c: 1}
          - {n: 4, a: 30, b: 8, c: 3}
          - {n: 9, a: 50, b: 10, c: 4}
        prompt: |
          A shop awards points for an order. How many does this order earn?

          ```python
          items = @{n}
          points = 0
          if items > 2:
              if items > 10:
                  points += @{a}
              points += @{b}
          points += @{c}
          print(points)
          ```
        number:
          answer: b + c
          slips:
            - value: c
              why: That skips `points += @{b}` along with the inner block. It lines up with the inner `if`, so only the outer test controls it.
            - value: a + b + c
              why: That runs the deepest line too, but it also needs `items > 10`, and there are only @{n}.
            - value: b
              why: That treats the last update as an `else`. It is not indented at all, so it always runs.
        run:
          python: prompt
        steps:
          - title: Work out which tests control each update
            text: |
              Each level of indentation adds one test that a line depends on.

              | Update | Needs |
              |---|---|
              | `+= @{a}` | both tests |
              | `+= @{b}` | the outer test |
              | `+= @{c}` | no test |
          - title: Try the two tests
            text: |
              `@{n} > 2` passes, so Python enters the outer block. `@{n} > 10` fails, which skips only the one line indented beneath it.
          - title: Add the updates that run
            text: |
              The rest of the outer block runs, and so does the unindented line after it.
              $$@{b} + @{c} = @{b + c}$$
        takeaway: A failed test skips only the lines that are indented beneath it.
      - id: which-values-count
        title: Conditions without comparisons
        skill: 5
        variants:
          - {s: '0', n: -3, a: 1, b: 2, c: 4, d: 8}
          - {s: 'False', n: -1, a: 2, b: 5, c: 10, d: 20}
          - {s: '0.0', n: -0.5, a: 10, b: 1, c: 30, d: 5}
        prompt: |
          None of these conditions has a comparison in it. What total is printed?

          ```python
          total = 0
          if "@{s}":
              total += @{a}
          if "":
              total += @{b}
          if @{n}:
              total += @{c}
          if 6 % 3:
              total += @{d}
          print(total)
          ```
        number:
          answer: a + c
          slips:
            - value: c
              why: That treats `"@{s}"` as false because of what it spells. Any string with characters in it is truthy.
            - value: a
              why: That treats a negative number as false. Zero is the only falsy number.
            - value: a + c + d
              why: That reads `6 % 3` as "3 divides 6". Its value is the remainder, `0`, which is falsy.
        run:
          python: prompt
        steps:
          - title: Ask whether each string is empty
            text: |
              `"@{s}"` is not empty, so it is truthy and adds @{a}. `""` has nothing between its quotes, so it is falsy.
          - title: Ask whether each number is zero
            text: |
              `@{n}` is not zero, so it is truthy and adds @{c}. `6 % 3` works out to `0`, so it is falsy.
          - title: Add up the blocks that run
            text: |
              These are four separate decisions, so both truthy ones count.
              $$@{a} + @{c} = @{a + c}$$
        takeaway: Among numbers and strings, only zero and the empty string count as false.
      - id: whose-else
        title: A lock with two checks
        skill: 4
        variants:
          - card: 'True'
            pin: 1111
            key: none
            outer: '`card` is `True`, so Python enters the outer block, and the `else` is ruled out.'
            inner: The PIN does not match. The inner `if` has no `else` of its own, so it prints nothing.
          - card: 'False'
            pin: 2580
            key: denied
            outer: '`card` is `False`, so the whole outer block is skipped, with the PIN test inside it.'
            inner: The `else` runs and prints `denied`, even though the PIN was right.
          - card: 'True'
            pin: 2580
            key: open
            outer: '`card` is `True`, so Python enters the outer block, and the `else` is ruled out.'
            inner: The PIN matches too, so the inner block prints `open`.
        prompt: |
          What does this door lock print?

          ```python
          card = @{card}
          pin = @{pin}
          if card:
              if pin == 2580:
                  print("open")
          else:
              print("denied")
          print("done")
          ```
        choice:
          pick: key
          options:
            - id: none
              text: Only `done`
              why: That happens only when the outer test passes and the inner one fails, which takes a card and a wrong PIN.
            - id: denied
              text: '`denied` then `done`'
              why: The `else` lines up with `if card`, so it runs only when `card` is false. The PIN has no say in it.
            - id: open
              text: '`open` then `done`'
              why: '`open` is inside both blocks, so it needs the card and the right PIN. Here one of them fails.'
            - id: stop
              text: Only `denied`
              why: The last line is not indented, so `done` is printed whichever branch runs.
        run:
          python: prompt
        steps:
          - title: Find the if that the else lines up with
            text: |
              The `else` starts at the left edge, like `if card`. It belongs to that test, even though the PIN test is nearer.
          - title: Make the outer decision
            text: |
              @{outer}
          - title: Follow that path to the end
            text: |
              @{inner} The last line is outside every block, so `done` is printed.
        takeaway: An `else` pairs with the `if` at its own indentation, not with the nearest one.
      - id: values-of-and-or
        title: Logic with plain numbers
        skill: 5
        variants:
          - {a: 5, b: 9}
          - {a: 8, b: 3}
          - {a: 2, b: 7}
        prompt: |
          Python's `and` and `or` accept numbers as well as bools. Match each expression to exactly what `print` would show for it.
        match:
          - left: '`@{a} or @{b}`'
            right: '`@{a}`'
            why: A truthy left side settles an `or`, and is handed back as it is.
          - left: '`@{a} and @{b}`'
            right: '`@{b}`'
            why: A truthy left side does not settle an `and`, so the right side is the result.
          - left: '`0 and @{b}`'
            right: '`0`'
            why: A falsy left side settles an `and`, and that side is the int `0`.
          - left: '`0 or not @{b}`'
            right: '`False`'
            why: The `or` moves on to `not @{b}`, and `not` turns a truthy value into `False`.
        run:
          python: |
            print(@{a} or @{b})
            print(@{a} and @{b})
            print(0 and @{b})
            print(0 or not @{b})
        steps:
          - title: Decide whether each left side is truthy
            text: |
              `@{a}` is not zero, so it is truthy, and `0` is falsy. An `or` stops at a truthy value, and an `and` stops at a falsy one.
          - title: Settle the two that stop early
            text: |
              `@{a} or @{b}` stops at `@{a}`, and `0 and @{b}` stops at `0`. Each gives back that left value without turning it into a bool.
          - title: Move on to the right side of the others
            text: |
              `@{a} and @{b}` has to continue, so it gives `@{b}`. `0 or not @{b}` has to continue too, and its right side flips a truthy value, giving `False`.
        takeaway: '`and` and `or` give back the last value that they had to look at.'
      - id: weekend-test
        title: A test for the weekend
        skill: 5
        kind: chain
        prompt: |
          This code is run seven times, with `day` set to each of 1, 2, 3, 4, 5, 6 and 7. On which days does it print `weekend`?

          ```python
          if day == 6 or 7:
              print("weekend")
          else:
              print("weekday")
          ```
        choice:
          right: On all seven days
          wrong:
            - text: On days 6 and 7 only
              why: That reads the condition as English. The `7` is not compared with `day`; it stands alone, and it is truthy.
            - text: On day 6 only
              why: That ignores the right side. On the other days `or` moves on to the bare `7`, which counts as true.
            - text: On none, as `or 7` is an error
              why: '`or` accepts any values, not only bools, so the line runs without complaint.'
        run:
          python: |
            source = """
            prompt
            """
            shown = []
            for day in range(1, 8):
                exec(source, {"day": day, "print": shown.append})
            print("On all seven days" if shown == ["weekend"] * 7 else shown)
        steps:
          - title: Find the two sides of the or
            text: |
              `==` outranks `or`, so Python reads `(day == 6) or 7`. The right side is just the number 7.
          - title: Try a day in the middle of the week
            text: |
              With `day` at 3, the left side is `False`, so the `or` gives its right side, `7`. That is not zero, so the `if` treats it as true.
          - title: Cover the other days
            text: |
              Day 6 passes on the left, and every other day passes on the right. All 7 runs print `weekend`. The intended test is `day == 6 or day == 7`.
        takeaway: Write a whole comparison on each side of `or`, since a bare nonzero number always counts as true.
      - id: guard-a-division
        title: Guarding a division
        skill: 5
        kind: chain
        variants:
          - {k: 5}
          - {k: 8}
          - {k: 3}
        prompt: |
          A player has scored `pts` points in `n` games, and `n` may be 0. She is a star if she has played and averages over @{k} points a game. Which condition always gives the right verdict without an error?
        choice:
          right: '`n > 0 and pts / n > @{k}`'
          wrong:
            - text: '`pts / n > @{k} and n > 0`'
              why: The left side runs first, so Python divides by zero before it reaches the check.
            - text: '`n > 0 or pts / n > @{k}`'
              why: An `or` continues when its left side is false, so it divides exactly when `n` is 0. It also makes everyone else a star.
            - text: '`n == 0 or pts / n > @{k}`'
              why: That avoids the error, but gives `True` for someone who has never played.
        run:
          python: |
            cases = [(0, 0, False), (2, 2 * @{k}, False), (2, 2 * @{k} + 1, True)]
            for code in ["n > 0 and pts / n > @{k}", "pts / n > @{k} and n > 0", "n > 0 or pts / n > @{k}", "n == 0 or pts / n > @{k}"]:
                try:
                    if all(eval(code, {"n": n, "pts": pts}) == star for n, pts, star in cases):
                        print(code)
                except ZeroDivisionError:
                    pass
        steps:
          - title: Find the case that could cause an error
            text: |
              When `n` is 0, `pts / n` stops with a `ZeroDivisionError`. In that case the division must be skipped, and the verdict must be `False`.
          - title: Choose the operator that stops on a false value
            text: |
              Being a star takes two things at once, which calls for `and`. It also skips its right side whenever its left side is false.
          - title: Put the two tests in a safe order
            text: |
              The check has to run before the division, so it goes on the left: `n > 0 and pts / n > @{k}`. With no games, this gives `False` without dividing.
        takeaway: Put the safety check on the left of `and`, so that a failed check skips the risky part.
      - id: moving-an-else
        title: Moving an else to the left
        skill: 4
        kind: chain
        variants:
          - {k: 4, top: 10}
          - {k: 6, top: 12}
          - {k: 2, top: 10}
        let:
          odd: (top - k) / 2
        prompt: |
          A student moves the last two lines of this code four spaces to the left.

          ```python
          prize = 0
          if n > @{k}:
              if n % 2 == 0:
                  prize = 50
              else:
                  prize = 5
          ```

          For how many of the ints `n` from 1 to @{top}, inclusive, does that change the final `prize`?
        number:
          answer: k + odd
          slips:
            - value: k
              why: That counts only the values up to @{k}, which gain a prize. The odd values above @{k} also lose theirs.
            - value: odd
              why: That counts only the odd values above @{k}, which lose a prize. The values up to @{k} now gain one.
            - value: '0'
              why: That treats indentation as decoration. Moving the `else` attaches it to a different `if`.
        run:
          python: |
            before = """
            prompt
            """.strip().split("\n")
            after = before[:-2] + [line[4:] for line in before[-2:]]
            def prize(lines, n):
                v = {"n": n}
                exec("\n".join(lines), v)
                return v["prize"]
            print(sum(prize(before, n) != prize(after, n) for n in range(1, @{top} + 1)))
        steps:
          - title: See which test owns the else, before and after
            text: |
              At first the `else` lines up with the inner `if`, so it catches odd numbers above @{k}. After the move it lines up with `if n > @{k}`, so it catches the numbers up to @{k}.
          - title: Compare the prizes for each kind of number
            text: |
              After the move, an odd number above @{k} meets an inner `if` with no `else`, so it keeps its 0.

              | `n` | Before | After |
              |---|---|---|
              | Up to @{k} | 0 | 5 |
              | Higher, odd | 5 | 0 |
              | Higher, even | 50 | 50 |
          - title: Count the values in the rows that differ
            text: |
              The first row holds @{k} values. The second holds @{(k + 1):2:top}, which is @{odd} more.
              $$@{k} + @{odd} = @{k + odd}$$
        takeaway: Moving an `else` to another level takes its branch away from one set of cases and gives it to another.
