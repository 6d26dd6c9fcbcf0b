skills:
  - List the numbers that a range produces
  - Follow a running result through a for loop
  - Count the passes that a while loop makes
  - Repair a loop that never ends or is off by one
  - Predict the effect of break and continue
  - Trace one loop inside another
lessons:
  - id: counting-with-for
    title: Counting with For
    cards:
      - title: One pass for each value
        text: |
          A `for` loop runs its indented **body** once for each value in a sequence. Each run is a **pass**, and begins by giving the loop variable its next value.

          ```python
          for n in range(3):
              print(n * 10)
          print("done")
          ```

          `range(3)` supplies three numbers, starting from zero: 0, 1 and 2. So the loop prints `0`, `10` and `20`. The last line is not indented, so it runs once, after the loop.
      - title: Start, stop and step
        text: |
          `range(start, stop, step)` begins at `start` and keeps adding `step`. It ends **before** it would reach or pass `stop`. If you leave them out, the start is 0 and the step is 1.

          | Call | Values |
          |---|---|
          | `range(5, 8)` | 5, 6, 7 |
          | `range(0, 10, 4)` | 0, 4, 8 |
          | `range(3, 0, -1)` | 3, 2, 1 |
          | `range(3, 0)` | none |

          Counting down needs a negative step. Without one, a start of 3 is already past a stop of 0.
      - title: Build a result pass by pass
        text: |
          An **accumulator** is a variable that carries a running result. Set it up before the loop, update it inside, and use it afterward.

          ```python
          total = 0
          for n in range(1, 4):
              total += n * n
          print(total)  # 14
          ```

          To trace a loop, write a row for each pass.

          | `n` | Adds | `total` |
          |---|---|---|
          | 1 | 1 | 1 |
          | 2 | 4 | 5 |
          | 3 | 9 | 14 |
    problems:
      - id: four-ranges
        title: Four similar ranges
        skill: 1
        prompt: |
          Match each call to the numbers that it gives a `for` loop.
        match:
          - left: '`range(4)`'
            right: 0, 1, 2, 3
            why: A single number is the stop, and counting starts from 0.
          - left: '`range(1, 4)`'
            right: 1, 2, 3
            why: It includes the start, 1, but not the stop, 4.
          - left: '`range(1, 4, 2)`'
            right: 1, 3
            why: Steps of 2 reach 3, and the next value, 5, is past the stop.
          - left: '`range(4, 1, -1)`'
            right: 4, 3, 2
            why: It counts down from 4 and ends before it reaches 1.
        run:
          python: |
            for r in [range(4), range(1, 4), range(1, 4, 2), range(4, 1, -1)]:
                print(*r, sep=", ")
        steps:
          - title: Find where each range starts
            text: |
              With one number, a range starts at 0. With two or three, it starts at the first. So these start at 0, 1, 1 and 4.
          - title: Find the size of each step
            text: |
              A third number is the step. `range(1, 4, 2)` climbs by 2, `range(4, 1, -1)` drops by 1, and the other two climb by 1.
          - title: End each one short of its stop
            text: |
              The three rising ranges have a stop of 4, so none goes beyond 3. The falling one has a stop of 1, so it ends at 2.
        takeaway: A range includes its start but never its stop, whichever way it counts.
      - id: savings-total
        title: A growing balance
        skill: 2
        variants:
          - {s: 10, a: 2}
          - {s: 20, a: 5}
          - {s: 15, a: 3}
        let:
          t: s + 3 * a + 3
        prompt: |
          What balance is printed when the loop has finished?

          ```python
          balance = @{s}
          for coins in range(@{a}, @{a + 3}):
              balance += coins
          print(balance)
          ```
        number:
          answer: t
          slips:
            - value: t + a + 3
              why: That adds @{a + 3} as well, but a range ends before its stop.
            - value: t - s
              why: That adds up only the loop's values. The balance starts at @{s}, not at 0.
            - value: s + a + 2
              why: That keeps only the last addition. Each pass builds on the balance left by the one before.
        run:
          python: prompt
        steps:
          - title: List the values of the loop variable
            text: |
              `range(@{a}, @{a + 3})` ends before @{a + 3}, so `coins` is @{a}, then @{a + 1}, then @{a + 2}.
          - title: Update the balance once for each
            text: |
              Each pass starts from the balance that the last one left.

              | Before | `coins` | After |
              |---|---|---|
              | @{s} | @{a} | @{s + a} |
              | @{s + a} | @{a + 1} | @{s + 2 * a + 1} |
              | @{s + 2 * a + 1} | @{a + 2} | @{t} |
          - title: Read the value after the loop
            text: |
              `print` is not indented, so it shows only the final balance.
              $$@{s} + @{a} + @{a + 1} + @{a + 2} = @{t}$$
        takeaway: A running total ends as its starting value plus everything that the passes added.
      - id: choose-a-countdown
        title: Choosing a countdown
        skill: 1
        variants:
          - {a: 20, d: 5}
          - {a: 12, d: 3}
          - {a: 10, d: 2}
        let:
          z: a - 3 * d
        prompt: |
          A timer needs a loop over exactly these numbers, in this order: @{a}, @{a - d}, @{a - 2 * d}, @{z}. Which range gives them?
        choice:
          right: '`range(@{a}, @{z - 1}, -@{d})`'
          wrong:
            - text: '`range(@{a}, @{z}, -@{d})`'
              why: The stop is never included, so this ends at @{z + d}.
            - text: '`range(@{a}, @{z + 1}, -@{d})`'
              why: Adding 1 to the stop works when counting up. Going down, the stop has to lie below @{z}.
            - text: '`range(@{a}, @{z - 1}, @{d})`'
              why: A positive step counts upward. The start is already past the stop, so this gives nothing.
            - text: '`range(@{z}, @{a + 1}, -@{d})`'
              why: A negative step does not reverse a rising range. Counting down from @{z} leads away from @{a + 1}, so this gives nothing.
        run:
          python: |
            for code in ["range(@{a}, @{a - 3 * d - 1}, -@{d})", "range(@{a}, @{a - 3 * d}, -@{d})", "range(@{a}, @{a - 3 * d + 1}, -@{d})", "range(@{a}, @{a - 3 * d - 1}, @{d})", "range(@{a - 3 * d}, @{a + 1}, -@{d})"]:
                if list(eval(code)) == [@{a}, @{a - d}, @{a - 2 * d}, @{a - 3 * d}]:
                    print(code)
        steps:
          - title: Read off the start and the step
            text: |
              The first number is @{a}, and each one is @{d} less than the one before. So the start is `@{a}` and the step is `-@{d}`.
          - title: Put the stop beyond the last value
            text: |
              A range never includes its stop. To keep @{z}, the stop must be further along in the direction of travel, which here means lower: `@{z - 1}`.
          - title: Check that nothing extra gets in
            text: |
              After @{z} would come @{z - d}, which is past the stop. So `range(@{a}, @{z - 1}, -@{d})` gives just the four numbers.
        takeaway: To count down, use a negative step and a stop just below the last value that you want.
      - id: reset-inside-loop
        title: Where the total is set up
        skill: 2
        variants:
          - {n: 5, k: 10}
          - {n: 4, k: 6}
          - {n: 6, k: 3}
        prompt: |
          A runner wrote this to add up her training distances. What number does it actually print?

          ```python
          for week in range(1, @{n}):
              total = 0
              total += week * @{k}
          print(total)
          ```
        number:
          answer: (n - 1) * k
          slips:
            - value: k * n * (n - 1) / 2
              why: That is the sum that she wanted, but `total = 0` is inside the loop and wipes it on every pass.
            - value: n * k
              why: That takes the last week to be @{n}. The range ends at @{n - 1}.
            - value: '0'
              why: The reset comes before the addition in each pass, so the last addition survives.
        run:
          python: prompt
        steps:
          - title: See which lines are repeated
            text: |
              Both indented lines are in the body, so `total = 0` runs at the start of **every** pass.
          - title: Trace the first two passes
            text: |
              Week 1 leaves `total` at @{k}. Week 2 sets it back to 0 and then adds @{2 * k}, so the first @{k} is lost.
          - title: Jump to the last pass
            text: |
              Only the final pass leaves a trace, and there `week` is @{n - 1}.
              $$0 + @{n - 1} \times @{k} = @{(n - 1) * k}$$
              To get the full sum, `total = 0` belongs above the loop.
        takeaway: Set up an accumulator before the loop, or each pass throws away the work of the last.
      - id: text-built-backward
        title: Building a string in a loop
        skill: 2
        kind: chain
        variants:
          - {a: 1, d: 2}
          - {a: 2, d: 3}
          - {a: 3, d: 2}
        let:
          b: a + d
          c: a + 2 * d
          z: a + 3 * d
        prompt: |
          This accumulator holds text. What does it hold at the end?

          ```python
          code = ""
          for n in range(@{a}, @{z}, @{d}):
              code = str(n) + code
          print(code)
          ```
        choice:
          right: '`@{c}@{b}@{a}`'
          wrong:
            - text: '`@{a}@{b}@{c}`'
              why: That puts each digit on the end, as `code + str(n)` would. Here the new digit goes in front.
            - text: '`@{z}@{c}@{b}@{a}`'
              why: The steps land exactly on @{z}, but a range still leaves out its stop.
            - text: '`@{a + b + c}`'
              why: That adds the numbers. `str(n)` makes text, so `+` joins.
            - text: '`@{c}`'
              why: That replaces `code` on each pass. The old `code` is on the right side too, so it is kept.
        run:
          python: prompt
        steps:
          - title: List the numbers in the range
            text: |
              Steps of @{d} from @{a} give @{a}, @{b} and @{c}. The next would be @{z}, which is the stop.
          - title: See which side the new piece goes on
            text: |
              Order matters when joining strings. In `str(n) + code`, the new digit comes first and everything so far follows it.
          - title: Trace the three passes
            text: |
              The latest digit always ends up at the front.

              | `n` | `code` afterward |
              |---|---|
              | @{a} | `"@{a}"` |
              | @{b} | `"@{b}@{a}"` |
              | @{c} | `"@{c}@{b}@{a}"` |
        takeaway: Joining each new piece on the left builds a string in reverse order.
      - id: two-accumulators
        title: One accumulator feeding another
        skill: 2
        kind: chain
        variants:
          - {v: 1, a: 2}
          - {v: 3, a: 4}
          - {v: 2, a: 3}
        prompt: |
          A game moves a sled down a hill. What position is printed?

          ```python
          pos = 0
          speed = @{v}
          for tick in range(4):
              pos += speed
              speed += @{a}
          print(pos)
          ```
        number:
          answer: 4 * v + 6 * a
          slips:
            - value: 4 * v + 10 * a
              why: That raises the speed before moving. In each pass `pos` is updated first, with the old speed.
            - value: 4 * v
              why: That keeps the speed at @{v}. It grows on every pass, and the next pass uses the new value.
            - value: 3 * v + 3 * a
              why: That makes three passes. `range(4)` ends at 3, but it starts at 0, so there are four.
        run:
          python: prompt
        steps:
          - title: Count the passes
            text: |
              `range(4)` gives 0, 1, 2 and 3. The body never uses `tick`, so it simply runs four times.
          - title: Trace both variables in the order of the lines
            text: |
              Each pass moves by the current speed, and only then raises the speed. The table shows the values after each pass.

              | Pass | `pos` | `speed` |
              |---|---|---|
              | 1 | @{v} | @{v + a} |
              | 2 | @{2 * v + a} | @{v + 2 * a} |
              | 3 | @{3 * v + 3 * a} | @{v + 3 * a} |
              | 4 | @{4 * v + 6 * a} | @{v + 4 * a} |
          - title: Check by adding the speeds that were used
            text: |
              The final speed of @{v + 4 * a} comes too late to move the sled.
              $$@{v} + @{v + a} + @{v + 2 * a} + @{v + 3 * a} = @{4 * v + 6 * a}$$
        takeaway: When one variable feeds another, the order of the updates decides whether the old or the new value is used.
  - id: repeating-with-while
    title: Repeating with While
    cards:
      - title: Repeat while a test passes
        text: |
          A `while` loop tests its condition **before each pass**. If it is true, the whole body runs and Python goes back to the test. If it is false, even the first time, the loop is over.

          ```python
          n = 10
          while n > 3:
              n -= 4
          print(n)  # 2
          ```

          | Test | Result | New `n` |
          |---|---|---|
          | `10 > 3` | `True` | 6 |
          | `6 > 3` | `True` | 2 |
          | `2 > 3` | `False` | no pass |

          That is three tests and two passes. Python never checks partway through the body.
      - title: Loops that never end
        text: |
          If the condition never turns false, you have an **infinite loop**. Ask two things. Does every pass change something that the condition looks at? Do those changes ever make the test fail?

          ```python
          n = 5
          while n > 0:
              n += 1
          ```

          Here `n` changes, but it moves away from 0, so the loop runs forever. With `n -= 1` it would end after five passes.
      - title: One too many, one too few
        text: |
          An **off-by-one error** starts or ends a loop one value away from where it should. To find one, trace just the first pass and the last.

          ```python
          page = 1
          while page < 20:
              print(page)
              page += 1
          ```

          This should print pages 1 to 20. The first pass prints 1, which is right. The last value to pass the test is 19, so page 20 is missed. The repair is `page <= 20`.
    problems:
      - id: rides-on-a-card
        title: Rides on a travel card
        skill: 3
        variants:
          - {c: 20, f: 5}
          - {c: 18, f: 3}
          - {c: 20, f: 4}
        prompt: |
          How many times is `ride` printed?

          ```python
          credit = @{c}
          while credit >= @{f}:
              print("ride")
              credit -= @{f}
          ```
        number:
          answer: c / f
          slips:
            - value: c / f - 1
              why: That stops when the credit reaches @{f}, but `@{f} >= @{f}` is true, so there is one more pass.
            - value: c / f + 1
              why: That counts the last test too. It fails, so the body does not run.
        run:
          python: |
            show, shown = print, []
            print = shown.append
            prompt
            show(len(shown))
        steps:
          - title: List the values that the test sees
            text: |
              Each pass takes off @{f}, so the test sees @{c:(-f):0} in turn.
          - title: Look closely at the last two
            text: |
              `>=` accepts equal values, so a credit of @{f} still earns a pass. A credit of 0 fails and ends the loop.
          - title: Count the tests that passed
            text: |
              There were @{c / f + 1} tests, and all but the last led to a ride, so there are @{c / f}. That uses up the credit exactly.
              $$@{c / f} \times @{f} = @{c}$$
        takeaway: A `while` loop makes one pass for each test that succeeds, and none for the test that ends it.
      - id: doubling-colony
        title: A colony that doubles
        skill: 3
        variants:
          - {s: 3, top: 40}
          - {s: 5, top: 100}
          - {s: 7, top: 50}
        let:
          k: ceil(log2(top / s))
          last: s * 2^k
        prompt: |
          How many hours does this model report?

          ```python
          cells = @{s}
          hours = 0
          while cells < @{top}:
              cells *= 2
              hours += 1
          print(hours)
          ```
        number:
          answer: k
          slips:
            - value: k - 1
              why: That leaves the loop the moment `cells` reaches @{last}. The pass is finished first, so `hours` still goes up.
            - value: k + 1
              why: That counts the starting value of `cells` too. `hours` counts only the doublings.
            - value: last
              why: That is the final value of `cells`, but the program prints `hours`.
        run:
          python: prompt
        steps:
          - title: Follow the variable in the condition
            text: |
              `cells` starts at @{s} and doubles on each pass, becoming @{map(1:k, f(j) = s * 2^j)}.
          - title: See how the last pass ends
            text: |
              `@{last / 2} < @{top}` is true, so a pass begins. It takes `cells` to @{last}, over the limit, but Python does not look at the condition again until `hours += 1` has run too.
          - title: Count the passes
            text: |
              The next test, `@{last} < @{top}`, fails. There were @{k} doublings, each adding 1 to `hours`.
              $$@{s} \times 2^@{k} = @{last}$$
        takeaway: A pass that has begun runs to its end, even if it makes the loop's condition false along the way.
      - id: stepping-over-zero
        title: A countdown that never ends
        skill: 4
        variants:
          - {n: 10, d: 3}
          - {n: 14, d: 4}
          - {n: 18, d: 5}
        let:
          z: n - 3 * d
        prompt: |
          This loop should print @{n}, @{n - d}, @{n - 2 * d} and @{z}, and then end. Instead it runs forever.

          ```python
          n = @{n}
          while n != 0:
              print(n)
              n -= @{d}
          ```

          Which condition repairs it?
        choice:
          right: '`n >= @{z}`'
          wrong:
            - text: '`n != @{z}`'
              why: That does end, but the test fails as soon as `n` is @{z}, so the @{z} is never printed.
            - text: '`n <= 0`'
              why: That says when to stop. A `while` condition says when to keep going, so this loop would never start.
            - text: '`n != -1`'
              why: The steps jump from @{z} to @{z - d}, so they miss this value just as they miss 0.
            - text: '`n > @{z}`'
              why: '`@{z} > @{z}` is false, so the loop ends one pass early.'
        run:
          python: |
            for code in ["n >= @{n - 3 * d}", "n != @{n - 3 * d}", "n <= 0", "n != -1", "n > @{n - 3 * d}"]:
                n, shown = @{n}, []
                while eval(code, {"n": n}) and len(shown) < 50:
                    shown.append(n)
                    n -= @{d}
                if shown == [@{n}, @{n - d}, @{n - 2 * d}, @{n - 3 * d}]:
                    print(code)
        steps:
          - title: Follow the variable past the point where it should stop
            text: |
              After printing @{z}, the loop lowers `n` to @{z - d}, and then to @{z - 2 * d}. It has stepped over 0, so `n != 0` stays true forever.
          - title: Say which values should get a pass
            text: |
              The condition has to be true for everything from @{n} down to @{z}, and false for @{z - d}.
          - title: Test the repair at that edge
            text: |
              With `n >= @{z}`, the test `@{z} >= @{z}` passes and prints the last number. Then `@{z - d} >= @{z}` fails and the loop ends.
        takeaway: A loop that waits for one exact value can step over it, so test with an inequality.
      - id: peeling-digits
        title: Peeling digits off a number
        skill: 3
        kind: chain
        variants:
          - {a: 4, b: 7, c: 2, d: 5}
          - {a: 9, b: 3, c: 1, d: 6}
          - {a: 2, b: 8, c: 6, d: 3}
        let:
          n: 1000 * a + 100 * b + 10 * c + d
        prompt: |
          Look closely at when this loop stops. What total does it print?

          ```python
          n = @{n}
          total = 0
          while n >= 10:
              total += n % 10
              n = n // 10
          print(total)
          ```
        number:
          answer: b + c + d
          slips:
            - value: a + b + c + d
              why: That makes a pass for every digit. When only the @{a} is left, `n >= 10` fails, so it is never added.
            - value: a + b + c
              why: That takes digits from the left. `n % 10` gives the digit on the right.
            - value: '3'
              why: That is the number of passes. Each one adds a digit to `total`, not 1.
        run:
          python: prompt
        steps:
          - title: Work out what one pass does
            text: |
              `@{n} % 10` is the last digit, @{d}, and `@{n} // 10` is what remains without it, @{floor(n / 10)}. So each pass moves one digit into the total.
          - title: Repeat until the test fails
            text: |
              The loop continues while `n` has at least two digits.

              | `n` at the test | Adds | `total` |
              |---|---|---|
              | @{n} | @{d} | @{d} |
              | @{floor(n / 10)} | @{c} | @{c + d} |
              | @{floor(n / 100)} | @{b} | @{b + c + d} |
          - title: See what is left behind
            text: |
              Now `n` is @{a}, and `@{a} >= 10` is false. The loop ends after three passes, and the leading digit is left out.
              $$@{d} + @{c} + @{b} = @{b + c + d}$$
        takeaway: The value that makes a `while` test fail is never handled by the body.
      - id: shifted-sum
        title: A sum that comes out too large
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 6}
          - {a: 5, b: 8}
          - {a: 7, b: 10}
        let:
          want: 4 * a + 6
        prompt: |
          This should add the ints from @{a} to @{b}, inclusive, and print @{want}. It prints @{want + 4}.

          ```python
          total = 0
          n = @{a}
          while n <= @{b}:
              n += 1
              total += n
          print(total)
          ```

          Which single change repairs it?
        choice:
          right: Swap the two lines of the body
          wrong:
            - text: Change the test to `n < @{b}`
              why: That removes the extra @{b + 1}, but @{a} is still never added, so it prints @{want - a}.
            - text: Start the counter with `n = @{a - 1}`
              why: That brings in the missing @{a}, but @{b + 1} is still added, so it prints @{want + b + 1}.
            - text: Start the sum with `total = @{a}`
              why: That makes up for the missing @{a}, but leaves the unwanted @{b + 1} in the sum.
            - text: Move `total += n` out to after the loop
              why: Then only the final value of `n` is added, so it prints @{b + 1}.
        run:
          python: |
            source = """
            prompt
            """
            edits = {
                "Swap the two lines of the body": ("n += 1\n    total += n", "total += n\n    n += 1"),
                "test": ("<=", "<"),
                "counter": ("n = @{a}", "n = @{a - 1}"),
                "sum": ("total = 0", "total = @{a}"),
                "move": ("    total += n", "total += n"),
            }
            for name, (old, new) in edits.items():
                shown = []
                exec(source.replace(old, new), {"print": shown.append})
                if shown == [sum(range(@{a}, @{b} + 1))]:
                    print(name)
        steps:
          - title: Trace the first pass
            text: |
              `n` starts at @{a}, but it rises to @{a + 1} before it is added. So @{a} is missed.
          - title: Trace the last pass
            text: |
              `@{b} <= @{b}` passes, and then `n` rises to @{b + 1} and is added. So the loop is off by one at **both** ends.
              $$@{a + 1} + @{a + 2} + @{b} + @{b + 1} = @{want + 4}$$
          - title: Remove the cause that both ends share
            text: |
              The values that pass the test are the right ones, but `n` moves on before they are used. Swapping the body's lines adds first and advances second.
              $$@{a} + @{a + 1} + @{a + 2} + @{b} = @{want}$$
        takeaway: Check both the first and the last pass, since advancing a counter too early shifts every value.
      - id: stuck-counter
        title: Where a loop gets stuck
        skill: 4
        kind: chain
        variants:
          - {s: 9, k: 4, top: 30}
          - {s: 11, k: 7, top: 40}
          - {s: 17, k: 5, top: 32}
        prompt: |
          This program should count the multiples of @{k} from @{s} to @{top}, but it never finishes. What value does `n` get stuck at?

          ```python
          n = @{s}
          count = 0
          while n <= @{top}:
              if n % @{k} == 0:
                  count += 1
              else:
                  n += 1
          print(count)
          ```
        number:
          answer: k * ceil(s / k)
          slips:
            - value: s
              why: '@{s} is not a multiple of @{k}, so the `else` branch runs and `n` does move on.'
            - value: top
              why: '`n` never gets that far. It stops growing at the first multiple of @{k} that it meets.'
            - value: k * floor(top / k)
              why: That is the last multiple in the range, but `n` never gets past the first one.
        run:
          python: |
            source = """
            prompt
            """
            v = {"print": lambda x: None}
            exec(source.replace("while n", "while count < 500 and n"), v)
            print(v["n"])
        steps:
          - title: Find the line that moves the loop toward its end
            text: |
              The condition looks only at `n`, and the only line that changes it is `n += 1`. That line is in the `else` branch, so it runs only when `n` is **not** a multiple of @{k}.
          - title: Trace until the other branch runs
            text: |
              @{s}, @{s + 1} and @{s + 2} each leave a remainder, so `n` climbs. Then `@{s + 3} % @{k}` is `0`, so `count` goes up and `n` stays at @{s + 3}.
          - title: See what the next pass does
            text: |
              It meets the same `n` and takes the same branch, and so does every pass after it. To repair the loop, drop the `else` and run `n += 1` on every pass.
        takeaway: Every path through a `while` body has to make progress toward ending the loop.
  - id: breaking-and-nesting
    title: Skipping, Stopping and Nesting
    cards:
      - title: Break and continue
        text: |
          `continue` abandons the **current pass** and goes on to the next. `break` abandons the **whole loop** and goes on to the code after it. Whatever the pass has already done stays done.

          ```python
          for n in range(1, 9):
              if n == 2:
                  continue
              if n == 4:
                  break
              print(n)
          ```

          This prints `1`, skips 2, prints `3`, and ends at 4 without printing it. A loop written `while True:` never fails its test, so it relies on a `break` to end.
      - title: A loop inside a loop
        text: |
          In **nested** loops, the inner loop runs from start to finish on every pass of the outer one, like a minute hand going all the way around for each hour.

          ```python
          for week in range(1, 3):
              for day in range(1, 4):
                  print(week, day)
          ```

          This prints `1 1`, `1 2` and `1 3`. Then `week` moves on and `day` starts over: `2 1`, `2 2` and `2 3`. Two outer passes of three inner passes make six lines.
      - title: The inner loop can vary
        text: |
          The inner range is worked out afresh on each outer pass, so it can depend on the outer variable.

          ```python
          for size in range(1, 4):
              line = ""
              for k in range(size):
                  line += "*"
              print(line)
          ```

          This prints `*`, `**` and `***`. The `print` lines up with the inner `for`, so it runs once per outer pass.

          A `break` or `continue` acts only on the **innermost** loop that contains it. Any loop outside that one carries on.
    problems:
      - id: skipping-multiples
        title: Skipping some passes
        skill: 5
        variants:
          - {a: 1, k: 3}
          - {a: 6, k: 4}
          - {a: 3, k: 5}
        prompt: |
          Which numbers does this loop print?

          ```python
          for n in range(@{a}, @{a + 5}):
              if n % @{k} == 0:
                  continue
              print(n)
          ```
        choice:
          right: '`@{a}`, `@{a + 1}`, `@{a + 3}`, `@{a + 4}`'
          wrong:
            - text: '`@{a}`, `@{a + 1}`'
              why: That ends the loop at @{a + 2}, as `break` would. `continue` gives up only that one pass.
            - text: '`@{a}`, `@{a + 1}`, `@{a + 2}`, `@{a + 3}`, `@{a + 4}`'
              why: That reads `continue` as "carry on with the next line". It jumps to the next pass, so `print` is missed.
            - text: Only `@{a + 2}`
              why: That prints when the test passes. A passed test leads to `continue`, so @{a + 2} is the one value not printed.
        run:
          python: prompt
        steps:
          - title: Find the values that pass the test
            text: |
              `n` runs from @{a} to @{a + 4}. The only multiple of @{k} among those is @{a + 2}.
          - title: Follow that pass
            text: |
              With `n` at @{a + 2}, `continue` sends Python straight back to the top of the loop, before it reaches `print`.
          - title: Finish the loop
            text: |
              The range still has @{a + 3} and @{a + 4} to give. They reach `print`, just as @{a} and @{a + 1} did.
        takeaway: '`continue` skips the rest of one pass, and the loop then carries on as usual.'
      - id: seat-labels
        title: The order of seat numbers
        skill: 6
        variants:
          - {r: 3, s: 1}
          - {r: 6, s: 4}
        prompt: |
          Put the six lines of output in the order in which they appear.

          ```python
          for row in range(@{r}, @{r - 2}, -1):
              for seat in range(@{s}, @{s + 2}):
                  print(row * 10 + seat)
              print(row)
          ```
        order:
          - text: '`@{10 * r + s}`'
            why: Both loops begin at their first values, row @{r} and seat @{s}.
          - text: '`@{10 * r + s + 1}`'
            why: The inner loop moves to seat @{s + 1} while the row stays at @{r}.
          - text: '`@{r}`'
            why: '`print(row)` has to wait until the inner loop has used both seats.'
          - text: '`@{10 * (r - 1) + s}`'
            why: The outer loop counts down to @{r - 1}, and the seats start over.
          - text: '`@{10 * (r - 1) + s + 1}`'
            why: The inner loop takes its second seat in row @{r - 1}.
          - text: '`@{r - 1}`'
            why: It closes the second outer pass, after that row's seats.
        run:
          python: prompt
        steps:
          - title: List the values of each loop
            text: |
              `row` counts down: @{r}, then @{r - 1}. For each row, `seat` counts up: @{s}, then @{s + 1}.
          - title: Run one outer pass to its end
            text: |
              With `row` fixed at @{r}, the inner loop prints `@{10 * r + s}` and `@{10 * r + s + 1}`. `print(row)` lines up with the inner `for`, so it follows that loop and prints `@{r}`.
          - title: Start the inner loop again
            text: |
              Only now does `row` become @{r - 1}. The same pattern gives `@{10 * (r - 1) + s}`, `@{10 * (r - 1) + s + 1}` and `@{r - 1}`.
        takeaway: The outer variable holds still until the inner loop, and the rest of the outer body, has finished.
      - id: loading-until-over
        title: Loading until the alarm sounds
        skill: 5
        kind: chain
        variants:
          - {d: 5, top: 30}
          - {d: 2, top: 12}
          - {d: 4, top: 24}
        prompt: |
          Heavier and heavier boxes go onto a cart. What load is printed?

          ```python
          load = 0
          for box in range(@{d}, @{7 * d}, @{d}):
              load += box
              if load > @{top}:
                  break
          print(load)
          ```
        number:
          answer: 10 * d
          slips:
            - value: 6 * d
              why: A load of @{top} is not over @{top}, so the loop goes on. The next box is added before the test, and `break` does not take it off.
            - value: 21 * d
              why: That loads every box in the range. `break` ends the loop, so the last two are never reached.
            - value: 4 * d
              why: That is the last value of `box`. The program prints the running total, `load`.
        run:
          python: prompt
        steps:
          - title: Note the order of the update and the test
            text: |
              Each pass adds its box first and checks the limit afterward. So the box that triggers the `break` is already part of the load.
          - title: Trace until the test passes
            text: |
              `>` rejects equal values, so a load of exactly @{top} does not end the loop.

              | `box` | `load` | Over @{top}? |
              |---|---|---|
              | @{d} | @{d} | no |
              | @{2 * d} | @{3 * d} | no |
              | @{3 * d} | @{6 * d} | no |
              | @{4 * d} | @{10 * d} | yes |
          - title: Leave the loop
            text: |
              `break` skips the boxes of @{5 * d} and @{6 * d}, and undoes nothing. Python goes on to `print`, which shows `@{10 * d}`.
        takeaway: '`break` keeps whatever the pass has already done, so check what comes before it in the body.'
      - id: round-robin
        title: Games in a tournament
        skill: 6
        kind: chain
        variants:
          - {n: 4}
          - {n: 5}
          - {n: 6}
        prompt: |
          The inner range here depends on the outer variable. How many games are counted?

          ```python
          games = 0
          for a in range(@{n}):
              for b in range(a + 1, @{n}):
                  games += 1
          print(games)
          ```
        number:
          answer: n * (n - 1) / 2
          slips:
            - value: n * (n - 1)
              why: That gives the inner loop @{n - 1} passes every time. Its start moves up with `a`, so it gets shorter.
            - value: n * (n + 1) / 2
              why: That gives each inner loop one pass too many. It starts above `a` and ends before @{n}.
            - value: n^2
              why: That runs both loops @{n} times, as if the inner one were `range(@{n})`.
        run:
          python: prompt
        steps:
          - title: Write out the inner range for the first outer pass
            text: |
              When `a` is 0, the inner loop uses `range(1, @{n})`. That gives @{1:(n - 1)}, so it makes @{n - 1} passes.
          - title: See how it changes from pass to pass
            text: |
              Each time `a` grows, the inner start moves up by one while the stop stays put. By the last outer pass it is `range(@{n}, @{n})`, which is empty.
          - title: Add the inner passes
            text: |
              The inner loops make @{(n - 1):(-1):0} passes, and each pass adds 1. Together that is @{n * (n - 1) / 2}, one game for each pair among @{n} teams.
        takeaway: When the inner range depends on the outer variable, count each outer pass separately and add.
      - id: typed-entries
        title: Which typed entries count
        skill: 5
        kind: chain
        variants:
          - {a: 6, b: -2, c: 5, d: 9}
          - {a: 4, b: -7, c: 10, d: 3}
          - {a: 12, b: -5, c: 8, d: 1}
        prompt: |
          A user is ready to type @{a}, @{b}, @{c}, 0, @{d} and 0, one per line, for as long as this program keeps asking. What does it print?

          ```python
          total = 0
          count = 0
          while True:
              n = int(input())
              if n == 0:
                  break
              count += 1
              if n < 0:
                  continue
              total += n
          print(count, total)
          ```
        choice:
          right: '`3 @{a + c}`'
          wrong:
            - text: '`2 @{a + c}`'
              why: That leaves @{b} out of the count. `count += 1` comes before the `continue`, so it has already run.
            - text: '`4 @{a + c}`'
              why: That counts the 0 too, but `break` leaves the loop before `count += 1`.
            - text: '`3 @{a + b + c}`'
              why: That adds @{b} to the total, but `continue` skips that line.
            - text: '`4 @{a + c + d}`'
              why: That merely skips the first 0. `break` ends the loop there, so @{d} is never read.
        run:
          python: |
            input = iter(["@{a}", "@{b}", "@{c}", "0", "@{d}", "0"]).__next__
            prompt
        steps:
          - title: See how far down the body each kind of entry gets
            text: |
              A zero leaves at the `break`, before either update. A negative number is counted, and then leaves at the `continue`. A positive number is both counted and added.
          - title: Feed in the entries one by one
            text: |
              The negative entry raises `count` but leaves `total` alone.

              | `n` | `count` | `total` |
              |---|---|---|
              | @{a} | 1 | @{a} |
              | @{b} | 2 | @{a} |
              | @{c} | 3 | @{a + c} |
          - title: Find where the reading ends
            text: |
              The next entry is 0, so the loop ends and `input()` is not called again. The output is `3 @{a + c}`.
        takeaway: '`break` and `continue` skip only the lines below them, so their place in the body matters.'
      - id: break-in-inner-loop
        title: A break inside two loops
        skill: 6
        kind: chain
        variants:
          - {k: 12}
          - {k: 10}
          - {k: 9}
        let:
          r3: floor(k / 3)
          r4: floor(k / 4)
          r5: floor(k / 5)
        prompt: |
          What is the final value of `count`?

          ```python
          count = 0
          for a in range(3, 6):
              for b in range(1, 6):
                  if a * b > @{k}:
                      break
                  count += 1
          print(count)
          ```
        number:
          answer: r3 + r4 + r5
          slips:
            - value: r3
              why: That lets the first `break` end both loops. It ends only the inner one, and `a` moves on to 4.
            - value: r3 + r4 + r5 + 3
              why: That also counts the three passes that hit `break`, but they leave before `count += 1`.
            - value: ceil(k / 3) + ceil(k / 4) + ceil(k / 5) - 3
              why: That breaks when the product equals @{k}. The test needs it to be greater.
        run:
          python: prompt
        steps:
          - title: Decide which loop the break belongs to
            text: |
              The innermost loop around it is the one over `b`. So each `break` ends only that run of `b`, and `a` still takes all of 3, 4 and 5.
          - title: Run the inner loop for each outer value
            text: |
              `b` starts again from 1 each time. A pass is counted as long as the product is at most @{k}.

              | `a` | Products counted | Breaks at |
              |---|---|---|
              | 3 | @{3:3:k} | @{3 * (r3 + 1)} |
              | 4 | @{4:4:k} | @{4 * (r4 + 1)} |
              | 5 | @{5:5:k} | @{5 * (r5 + 1)} |
          - title: Add up the three rows
            text: |
              `count` is set up outside both loops, so it keeps growing from row to row.
              $$@{r3} + @{r4} + @{r5} = @{r3 + r4 + r5}$$
        takeaway: A `break` leaves only the innermost loop, and the outer loop then starts it afresh.
