skills:
  - Follow arguments into a function and results back out
  - Tell what a function prints from what it returns
  - Match positional, keyword and default arguments to parameters
  - Work out whether a name is local or global
  - Evaluate a call that is handed a function or a lambda
  - Trace a recursive function to its base case and back
lessons:
  - id: calls-and-returns
    title: Calling and Returning
    cards:
      - title: Define once, call many times
        text: |
          `def` names a block of code without running it. A **call** runs it. The values in the call, its **arguments**, are worked out first and given, in order, to the names in the `def` line, its **parameters**.

          ```python
          def area(width, height):
              return width * height

          print(area(3, 4) + 1)  # 13
          ```

          Here `width` is 3 and `height` is 4. `return` sends 12 back, and that value takes the place of the call. When one call is the argument of another, the inner one finishes first.
      - title: Return ends the call
        text: |
          As soon as a `return` runs, the function is over. Any lines after it are skipped, and so are the remaining passes of any loop that it is in.

          ```python
          def fare(age):
              if age < 5:
                  return 0
              return 3

          print(fare(2))   # 0
          print(fare(30))  # 3
          ```

          The first call leaves at `return 0` and never reaches the last line of the body. That is why the function needs no `else`.
      - title: Printing is not returning
        text: |
          `print` shows a value to a person. `return` hands a value to the calling code, and shows nothing. A function that ends without reaching a `return` gives back `None`, Python's value for "nothing here".

          ```python
          def greet():
              print("hi")

          reply = greet()  # hi
          print(reply)     # None
          ```

          The `hi` appeared on the screen, but it was never stored in `reply`. Arithmetic with `None` stops the program with a `TypeError`.
    problems:
      - id: call-inside-call
        title: One call inside another
        skill: 1
        variants:
          - {n: 4, a: 3, k: 5}
          - {n: 6, a: 2, k: 3}
          - {n: 5, a: 7, k: 4}
        prompt: |
          What number does the last line print?

          ```python
          def boost(n):
              return n + @{a}

          def scale(n):
              return n * @{k}

          print(scale(boost(@{n})))
          ```
        number:
          answer: (n + a) * k
          slips:
            - value: n * k + a
              why: That runs `scale` first because it is written first. It cannot start until its argument, `boost(@{n})`, has a value.
            - value: n * k
              why: That gives `scale` the original @{n}. It receives what `boost` returned.
        run:
          python: prompt
        steps:
          - title: Find the call that can run right away
            text: |
              `scale` has to wait for its argument, so `boost(@{n})` goes first, with `n` set to @{n}. It returns
              $$@{n} + @{a} = @{n + a}$$
          - title: Put the result in place of that call
            text: |
              The line now amounts to `print(scale(@{n + a}))`.
          - title: Run the outer call
            text: |
              `scale` has its own parameter called `n`, and this one gets @{n + a}.
              $$@{n + a} \times @{k} = @{(n + a) * k}$$
        takeaway: Work out nested calls from the inside, replacing each with the value that it returns.
      - id: shown-or-sent
        title: Two functions, two variables
        skill: 2
        variants:
          - {n: 4}
          - {n: 7}
          - {n: 10}
        prompt: |
          What is the complete output, line by line?

          ```python
          def double(n):
              return n * 2

          def triple(n):
              print(n * 3)

          a = double(@{n})
          b = triple(@{n})
          print(a, b)
          ```
        choice:
          right: '`@{3 * n}` then `@{2 * n} None`'
          wrong:
            - text: '`@{3 * n}` then `@{2 * n} @{3 * n}`'
              why: That stores the printed @{3 * n} in `b`. Only a `return` can hand a value back, and `triple` has none.
            - text: Only `@{2 * n} None`
              why: Assigning a call's result does not silence it. The `print` inside `triple` still runs.
            - text: '`@{2 * n}`, `@{3 * n}`, then `@{2 * n} None`'
              why: That makes `return` show its value. It only passes @{2 * n} back to be stored in `a`.
        run:
          python: prompt
        steps:
          - title: Ask what the first call shows and what it gives back
            text: |
              `double(@{n})` has no `print`, so it shows nothing. It returns @{2 * n}, which is stored in `a`.
          - title: Ask the same of the second call
            text: |
              `triple(@{n})` shows `@{3 * n}` at once. Then it ends without a `return`, so `b` gets `None`.
          - title: Print the two variables
            text: |
              The last line shows what was stored, `@{2 * n} None`, below the `@{3 * n}` that is already on the screen.
        takeaway: A variable receives what a function returns, never what it prints.
      - id: crossed-names
        title: The same names inside and outside
        skill: 1
        variants:
          - {a: 3, b: 10}
          - {a: 5, b: 8}
          - {a: 9, b: 2}
        prompt: |
          This program uses `a` and `b` both as variables and as parameters. What does it print?

          ```python
          def mix(a, b):
              return 2 * a - b

          a = @{a}
          b = @{b}
          print(mix(b, a + 1))
          ```
        number:
          answer: 2 * b - (a + 1)
          slips:
            - value: 2 * (a + 1) - b
              why: That pairs each argument with the parameter of the same name. They are paired by position, so the parameter `a` gets @{b}.
            - value: 2 * b - a + 1
              why: That pastes `a + 1` into the formula and subtracts only the `a`. The argument is worked out first, so all of @{a + 1} is subtracted.
        run:
          python: prompt
        steps:
          - title: Turn the arguments into values
            text: |
              Before the function starts, Python works out `b` and `a + 1` from the outside variables. The call is really `mix(@{b}, @{a + 1})`.
          - title: Hand out the values by position
            text: |
              The function never learns what the values used to be called. Its first parameter, `a`, gets @{b}, and its second, `b`, gets @{a + 1}.
          - title: Run the body with the parameters
            text: |
              Inside `mix`, those two names mean the parameters.
              $$2 \times @{b} - @{a + 1} = @{2 * b - a - 1}$$
        takeaway: A call passes values in order, and the caller's names for them do not matter.
      - id: order-of-messages
        title: The order of five messages
        skill: 2
        kind: chain
        prompt: |
          Put the five words in the order in which they appear on the screen.

          ```python
          def boil():
              print("boil")
              return "pour"

          def brew():
              word = boil()
              print("stir")
              return word

          print("fill")
          result = brew()
          print("wait")
          print(result)
          ```
        order:
          - text: '`fill`'
            why: A `def` runs nothing, so this is the earliest `print` to be reached.
          - text: '`boil`'
            why: '`brew` begins by calling `boil`, which prints before it returns.'
          - text: '`stir`'
            why: '`brew` resumes once `boil` has finished.'
          - text: '`wait`'
            why: The main program resumes once `brew` has finished.
          - text: '`pour`'
            why: It was returned twice without being shown, and reaches a `print` only on the last line.
        run:
          python: prompt
        steps:
          - title: Find the first line that does any work
            text: |
              The two `def` blocks only store code for later. The action starts at `print("fill")`.
          - title: Follow the calls inward
            text: |
              `brew()` pauses at its first line to call `boil()`, which prints `boil`. The word `"pour"` is returned, so it goes quietly into `word`.
          - title: Follow the returns outward
            text: |
              `brew` picks up where it paused and prints `stir`. It then passes `"pour"` on to `result`, again without showing it.
          - title: Finish the main program
            text: |
              The last two lines print `wait` and then the stored `pour`.
        takeaway: A call pauses its caller, and a returned value stays unseen until something prints it.
      - id: return-inside-loop
        title: A return inside a loop
        skill: 1
        kind: chain
        variants:
          - {a: 3}
          - {a: 5}
          - {a: 2}
        prompt: |
          Check the indentation of each line. What does this program print?

          ```python
          def squares(low, high):
              total = 0
              for n in range(low, high):
                  total += n * n
                  return total

          print(squares(@{a}, @{a + 3}))
          ```
        number:
          answer: a^2
          slips:
            - value: a^2 + (a + 1)^2 + (a + 2)^2
              why: That lets the loop finish. The `return` is inside the loop, so it ends the function during the first pass.
            - value: (a + 2)^2
              why: That uses the last value of the range. A function returns only once, and the first `return` reached is the one that counts.
        run:
          python: prompt
        steps:
          - title: Decide which block the return is in
            text: |
              `return total` lines up with `total += n * n`, so it is part of the loop's body.
          - title: Run the first pass
            text: |
              `low` is @{a} and `high` is @{a + 3}, so `n` starts at @{a}.
              $$0 + @{a} \times @{a} = @{a^2}$$
          - title: See what becomes of the other passes
            text: |
              The next line returns @{a^2} and ends the call, so `n` never becomes @{a + 1} or @{a + 2}. To add all three squares, the `return` should line up with `for`.
        takeaway: A `return` ends the whole function at once, even in the middle of a loop.
      - id: branch-without-return
        title: A shipping fee added to a price
        skill: 2
        kind: chain
        variants:
          - {kg: 8, fee: 9, p: 20}
          - {kg: 3, fee: 7, p: 35}
          - {kg: 5, fee: 12, p: 40}
        prompt: |
          What happens when this program runs?

          ```python
          def shipping(kg):
              if kg <= 2:
                  return 4
              print(@{fee})

          print(@{p} + shipping(@{kg}))
          ```
        choice:
          right: It prints `@{fee}`, then hits a `TypeError`
          wrong:
            - text: It prints `@{fee}`, and then prints `@{p + fee}`
              why: That uses the printed @{fee} as the result of the call. Printing hands nothing back.
            - text: It prints `@{fee}`, and then prints `@{p}`
              why: That treats a missing result as 0. The call gives `None`, which cannot be added to a number.
            - text: It hits a `TypeError` with nothing printed
              why: The function runs to its end, `print` included, before Python attempts the addition.
            - text: It prints `@{p + 4}` and nothing else
              why: That uses `return 4`, but that line is skipped, since @{kg} is more than 2.
        run:
          python: prompt
        steps:
          - title: Follow the argument through the function
            text: |
              `@{kg} <= 2` is false, so `return 4` is skipped. The next line shows `@{fee}` on the screen.
          - title: Find what the call gives back
            text: |
              The body has ended, and this path never met a `return`. So the value of `shipping(@{kg})` is `None`.
          - title: Put that value into the sum
            text: |
              `@{p} + None` has no meaning, so Python stops with a `TypeError`. The function's last line should be `return @{fee}`.
        takeaway: If a function's result will be used, every path through it needs a `return`.
  - id: arguments-and-scope
    title: Arguments and Scope
    cards:
      - title: Three ways to fill a parameter
        text: |
          Plain **positional** arguments fill the parameters from the left. A **keyword** argument, written `name=value`, fills the parameter that it names. Any parameter left over takes the **default** given in the `def` line.

          ```python
          def box(w, h=2, d=3):
              return w * h * d

          print(box(5))         # 30
          print(box(5, 4))      # 60
          print(box(d=1, w=5))  # 10
          ```

          In a call, positional arguments go before keyword ones. Giving a parameter two values, or leaving one with no value at all, is a `TypeError`. A default is worked out once, when the `def` line runs.
      - title: Names made in a function are local
        text: |
          Parameters, and names assigned inside a function, are **local**: they belong to that one call. Names assigned outside all functions are **global**.

          ```python
          size = 1
          step = 2

          def grow():
              size = 10
              return size + step

          print(grow(), size)  # 12 1
          ```

          The local `size` hides the global one without changing it. `step` is not local, so Python uses the global `step` as it stands at that moment. A function like this never sees the local names of the function that called it.
      - title: Changing a global takes permission
        text: |
          If a function assigns to a name **anywhere** in its body, that name is local throughout the body. The line `global name` switches this off for that function.

          ```python
          visits = 0

          def visit():
              global visits
              visits += 1

          visit()
          print(visits)  # 1
          ```

          Without the `global` line, `visits += 1` would try to read a local `visits` that has no value yet. That stops the program with an `UnboundLocalError`.
    problems:
      - id: four-ways-to-call
        title: Four calls to one function
        skill: 3
        variants:
          - {p: 10, k: 3, fee: 5}
          - {p: 8, k: 4, fee: 2}
          - {p: 20, k: 2, fee: 6}
        prompt: |
          Match each call to the value that it returns.

          ```python
          def bill(price, n=1, fee=@{fee}):
              return price * n + fee
          ```
        match:
          - left: '`bill(@{p})`'
            right: '`@{p + fee}`'
            why: Both defaults apply, so `n` is 1 and `fee` is @{fee}.
          - left: '`bill(@{p}, @{k})`'
            right: '`@{p * k + fee}`'
            why: The second positional argument fills `n`, and `fee` keeps its default.
          - left: '`bill(@{p}, fee=@{k})`'
            right: '`@{p + k}`'
            why: The keyword sends @{k} to `fee`, so `n` stays at 1.
          - left: '`bill(@{p}, @{k}, 0)`'
            right: '`@{p * k}`'
            why: Zero is a real argument, and it replaces the default fee.
        run:
          python: |
            prompt
            print(bill(@{p}))
            print(bill(@{p}, @{k}))
            print(bill(@{p}, fee=@{k}))
            print(bill(@{p}, @{k}, 0))
        steps:
          - title: Place the positional arguments
            text: |
              They fill `price`, `n` and `fee` in that order. So `price` is @{p} in every call, a bare @{k} after it goes to `n`, and a third value goes to `fee`.
          - title: Place the keyword argument
            text: |
              `fee=@{k}` is written second, but its name sends it past `n` to the third parameter.
          - title: Fill the gaps with defaults, and compute
            text: |
              Each result is @{p} times `n`, plus `fee`.

              | Arguments | `n` | `fee` | Result |
              |---|---|---|---|
              | `@{p}` | 1 | @{fee} | @{p + fee} |
              | `@{p}, @{k}` | @{k} | @{fee} | @{p * k + fee} |
              | `@{p}, fee=@{k}` | 1 | @{k} | @{p + k} |
              | `@{p}, @{k}, 0` | @{k} | 0 | @{p * k} |
        takeaway: Fill parameters by position, then by keyword, and use defaults only for those still empty.
      - id: changing-a-parameter
        title: Spending coins in a function
        skill: 4
        variants:
          - {c: 20, k: 3}
          - {c: 50, k: 15}
          - {c: 12, k: 5}
        prompt: |
          Which two numbers does this game print?

          ```python
          def spend(coins):
              coins = coins - @{k}
              return coins

          coins = @{c}
          spend(coins)
          left = spend(coins)
          print(coins, left)
          ```
        choice:
          right: '`@{c} @{c - k}`'
          wrong:
            - text: '`@{c - 2 * k} @{c - 2 * k}`'
              why: That lets each call change the global `coins`. The function assigns only to its own parameter.
            - text: '`@{c} @{c - 2 * k}`'
              why: That carries the local `coins` over from the first call. Each call starts afresh from its argument.
            - text: '`@{c - k} @{c - 2 * k}`'
              why: That stores the first result in `coins`, which would take `coins = spend(coins)`.
        run:
          python: prompt
        steps:
          - title: Count the variables that share a name
            text: |
              There are two: the global `coins`, and the parameter `coins`, which exists only during a call. The subtraction changes the parameter.
          - title: Run the first call
            text: |
              The local `coins` drops from @{c} to @{c - k} and is returned. Nothing stores that result, and the global is still @{c}.
          - title: Run the second call
            text: |
              It is handed @{c} again, so it also returns @{c - k}, which this time is kept in `left`. The output is `@{c} @{c - k}`.
        takeaway: Assigning to a parameter does not touch the caller's variable, even when they share a name.
      - id: call-that-fails
        title: The booking that is refused
        skill: 3
        prompt: |
          Three of these calls work. Which one stops with a `TypeError`?

          ```python
          def book(room, nights, beds=1):
              print(room, nights, beds)
          ```
        choice:
          right: '`book(7, 2, nights=3)`'
          wrong:
            - text: '`book(nights=3, room=7)`'
              why: Keyword arguments may come in any order, and `beds` has its default.
            - text: '`book(7, beds=2, nights=3)`'
              why: A parameter does not need a default to be filled by keyword. Each of the three gets one value here.
            - text: '`book(7, 3, 2)`'
              why: A parameter with a default can be filled by position, so `beds` simply gets 2.
        run:
          python: |
            show = print
            print = lambda *values: None
            prompt
            for code in ["book(7, 2, nights=3)", "book(nights=3, room=7)", "book(7, beds=2, nights=3)", "book(7, 3, 2)"]:
                try:
                    eval(code)
                except TypeError:
                    show(code)
        steps:
          - title: List what a working call must supply
            text: |
              `room` and `nights` have no defaults, so each needs exactly one value. `beds` may get one value or none.
          - title: Hand out the positional arguments of each call
            text: |
              They fill from the left, and do not step aside for a keyword that comes later. In `book(7, 2, nights=3)`, the 7 goes to `room` and the 2 goes to `nights`.
          - title: Look for a clash with a keyword
            text: |
              That call then offers `nights=3` as well, and two values for one parameter is a `TypeError`. In the other calls, no keyword names a parameter that is already filled.
        takeaway: Positional arguments claim parameters from the left, so a keyword must name one that is still free.
      - id: three-function-bodies
        title: Reading a global, or assigning it
        skill: 4
        kind: chain
        variants:
          - one: print(level)
            two: level = 9
            key: error
            scope: The body contains `level = 9`, so `level` is local in the **whole** body, even on the line above that assignment.
            inside: '`print(level)` asks for the local `level`, which has not been given a value yet. Python does not fall back on the global one.'
            after: The program stops with an `UnboundLocalError` before anything is printed.
          - one: level = 9
            two: print(level)
            key: local
            scope: The body contains `level = 9` and has no `global` line, so `level` is local there.
            inside: The local `level` is set to 9 before it is read, so the function prints `9`.
            after: The local name vanishes when the call ends. The global was never touched, so the last line prints `2`.
          - one: top = 9
            two: print(level)
            key: shared
            scope: The body assigns only to `top`. It merely reads `level`, so that name is not local.
            inside: With no local `level`, Python uses the global one, and the function prints `2`.
            after: Nothing has assigned to the global since the first line, so the last line prints `2` as well.
        prompt: |
          What is the result of running this code?

          ```python
          level = 2

          def report():
              @{one}
              @{two}

          report()
          print(level)
          ```
        choice:
          pick: key
          options:
            - id: shared
              text: It prints `2` then `2`
              why: That has the function read the global. Its body assigns to `level`, which makes the name local on every line of the body.
            - id: local
              text: It prints `9` then `2`
              why: That needs a local `level` to be set to 9 before the function's `print` runs, and no line does that here.
            - id: changed
              text: It prints `2` then `9`
              why: That has the call change the global `level`, which takes a `global level` line.
            - id: both
              text: It prints `9` then `9`
              why: The last line reads the global `level`, and without a `global` line the function cannot have replaced its 2.
            - id: error
              text: An `UnboundLocalError`
              why: That happens only when a function assigns to a name and reads it before the assignment has run.
        run:
          python: prompt
        steps:
          - title: Scan the whole body for assignments
            text: |
              @{scope}
          - title: Run the call with that in mind
            text: |
              @{inside}
          - title: See how the program ends
            text: |
              @{after}
        takeaway: Whether a name is local depends on the function's whole body, not on which lines have run so far.
      - id: score-and-reset
        title: Scoring and resetting
        skill: 4
        kind: chain
        variants:
          - {s: 10, d: 5, k: 2}
          - {s: 30, d: 10, k: 4}
          - {s: 8, d: 1, k: 6}
        prompt: |
          What score is printed at the end?

          ```python
          score = @{s}

          def add(points=@{d}):
              global score
              score += points

          def reset():
              score = 0

          add(@{k})
          reset()
          add()
          print(score)
          ```
        number:
          answer: s + k + d
          slips:
            - value: d
              why: That lets `reset` clear the score. The `global` line applies only inside `add`, so `reset` makes a local variable.
            - value: s + 2 * k
              why: That reuses @{k} in the second call to `add`. An argument lasts for one call, and the default is still @{d}.
            - value: s
              why: That treats `score` as local in `add` too, but its `global` line makes it update the outer variable.
        run:
          python: prompt
        steps:
          - title: Decide which score each function assigns to
            text: |
              `add` declares `global score`, so it changes the outer variable. `reset` has no such line, so its `score = 0` makes a local that is thrown away.
          - title: Run the first two calls
            text: |
              `add(@{k})` uses @{k} in place of the default.
              $$@{s} + @{k} = @{s + k}$$
              After `reset()`, the global is still @{s + k}.
          - title: Run the call that has no argument
            text: |
              With nothing passed, `points` takes its default of @{d}.
              $$@{s + k} + @{d} = @{s + k + d}$$
        takeaway: Each function that assigns to a global needs its own `global` line.
      - id: three-rates
        title: Three values for one name
        skill: 3
        kind: chain
        variants:
          - {a: 2, b: 5, c: 9}
          - {a: 10, b: 3, c: 7}
          - {a: 4, b: 8, c: 1}
        prompt: |
          Three lines here assign to `rate`. What does the program print?

          ```python
          rate = @{a}

          def show(base=rate):
              print(base, rate)

          def main():
              rate = @{c}
              show()

          rate = @{b}
          main()
          ```
        choice:
          right: '`@{a} @{b}`'
          wrong:
            - text: '`@{b} @{b}`'
              why: That works out the default at the time of the call. It was fixed when `def show` ran, while `rate` was @{a}.
            - text: '`@{a} @{a}`'
              why: That freezes the body along with the default. A name in the body is looked up when that line runs.
            - text: '`@{a} @{c}`'
              why: That lets `show` see the local `rate` of `main`. Being called from there gives it no access to those names.
            - text: '`@{c} @{c}`'
              why: That uses the latest assignment for both, but `rate = @{c}` only makes a local variable in `main`.
        run:
          python: prompt
        steps:
          - title: Find when the default gets its value
            text: |
              `base=rate` is worked out once, as Python passes the `def` line. At that moment `rate` is @{a}, so the default is @{a} from then on.
          - title: Sort the other two assignments by scope
            text: |
              `rate = @{b}` is outside every function, so it changes the global before `main()` is called. `rate = @{c}` is inside `main`, so it is local to `main`.
          - title: Look up both names inside the call
            text: |
              `show()` passes no argument, so `base` is @{a}. `show` has no local `rate`, so it reads the global as it is now. The output is `@{a} @{b}`.
        takeaway: A default is fixed when the function is defined, but a global in its body is read when it runs.
  - id: lambdas-and-recursion
    title: Lambdas and Recursion
    cards:
      - title: A function is a value
        text: |
          With parentheses, `half(8)` calls a function. Without them, `half` is the function itself, and you can pass it to another function to be called later.

          ```python
          def half(n):
              return n // 2

          def on_ten(f):
              return f(10)

          print(on_ten(half))  # 5
          ```

          Inside `on_ten`, the parameter `f` is another name for `half`, so `f(10)` means `half(10)`. Calling something that is not a function, such as a number, is a `TypeError`.
      - title: A lambda is a function in one line
        text: |
          `lambda` makes a small function with no name. Its parameters go before the colon, and the expression that it returns goes after.

          ```python
          def use(f):
              return f(9, 4)

          print(use(lambda a, b: a - b))
          ```

          Nothing is subtracted when the lambda is made. It runs when `use` calls `f(9, 4)`, which sets `a` to 9 and `b` to 4, so the output is `5`. A lambda needs as many parameters as the call gives it arguments.
      - title: A function can call itself
        text: |
          A **recursive** function calls itself on a smaller problem. A **base case** answers the smallest problem directly.

          ```python
          def fact(n):
              if n == 1:
                  return 1
              return n * fact(n - 1)
          ```

          Each call has its own `n`, and waits for the call that it made. `fact(3)` waits for `fact(2)`, which waits for `fact(1)`. Then they finish in reverse order, returning 1, 2 and 6.

          If the calls never reach a base case, Python gives up with a `RecursionError`.
        figures:
          - alt: fact(3) calls fact(2), which calls fact(1). fact(1) returns 1 to fact(2), which returns 2 to fact(3).
            diagram: |
              rect 0,0 2,1.2 "fact(3)"
              rect 4,0 6,1.2 "fact(2)"
              rect 8,0 10,1.2 "fact(1)"
              arrow 2.1,0.9 3.9,0.9 "calls" blue mid above
              arrow 6.1,0.9 7.9,0.9 "calls" blue mid above
              arrow 7.9,0.3 6.1,0.3 "1" orange mid below
              arrow 3.9,0.3 2.1,0.3 "2" orange mid below
    problems:
      - id: apply-twice
        title: Handing a lambda to a function
        skill: 5
        variants:
          - {k: 3, a: 1, x: 2}
          - {k: 2, a: 5, x: 4}
          - {k: 4, a: 2, x: 1}
        let:
          y: k * x + a
        prompt: |
          What value ends up in `result`?

          ```python
          def twice(f, x):
              return f(f(x))

          result = twice(
              lambda n: @{k} * n + @{a}, @{x}
          )
          ```
        number:
          answer: k * y + a
          slips:
            - value: y
              why: That applies the lambda once. Its result, @{y}, goes straight into a second call.
            - value: 2 * y
              why: That doubles one result. `f(f(x))` feeds the first result back in as the new `n`.
        run:
          python: |
            prompt
            print(result)
        steps:
          - title: Pair each argument with its parameter
            text: |
              The comma ends the lambda. So `f` is the rule "multiply by @{k}, then add @{a}", and `x` is @{x}.
          - title: Work out the inner call
            text: |
              `f(x)` runs the lambda with `n` set to @{x}.
              $$@{k} \times @{x} + @{a} = @{y}$$
          - title: Feed that result to the outer call
            text: |
              The same rule runs again, now with `n` set to @{y}.
              $$@{k} \times @{y} + @{a} = @{k * y + a}$$
        takeaway: A lambda passed as an argument runs each time its parameter name is called.
      - id: recursive-steps
        title: A function that calls itself
        skill: 6
        variants:
          - {n: 7, b: 10}
          - {n: 6, b: 5}
          - {n: 7, b: 4}
        prompt: |
          What does this recursive function print?

          ```python
          def pile(n):
              if n < 2:
                  return @{b}
              return n + pile(n - 2)

          print(pile(@{n}))
          ```
        number:
          answer: 3 * n - 6 + b
          slips:
            - value: b
              why: That is only what the base case returns. Three waiting calls each add their own `n` to it.
            - value: 4 * n - 12
              why: That has the last call give back its `n`, which is @{n - 6}. The base case returns @{b}.
            - value: 2 * n - 2
              why: That adds the number @{n - 2} in place of the call `pile(@{n - 2})`, which has more adding of its own to do.
        run:
          python: prompt
        steps:
          - title: Follow the calls downward
            text: |
              Each call lowers `n` by 2 and waits for the answer.

              | Call | Needs |
              |---|---|
              | `pile(@{n})` | `@{n} + pile(@{n - 2})` |
              | `pile(@{n - 2})` | `@{n - 2} + pile(@{n - 4})` |
              | `pile(@{n - 4})` | `@{n - 4} + pile(@{n - 6})` |
          - title: Answer the base case
            text: |
              `@{n - 6} < 2` is true, so `pile(@{n - 6})` returns @{b} without another call.
          - title: Carry the results back up
            text: |
              Each waiting call can now finish its addition, the latest one first.
              $$\begin{aligned} @{n - 4} + @{b} &= @{n - 4 + b} \\ @{n - 2} + @{n - 4 + b} &= @{2 * n - 6 + b} \\ @{n} + @{2 * n - 6 + b} &= @{3 * n - 6 + b} \end{aligned}$$
        takeaway: Trace recursion down to the base case, then substitute each result into the call that was waiting for it.
      - id: pass-dont-call
        title: Giving a helper what it needs
        skill: 5
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          Which call uses these two functions to return $1^@{k} + 2^@{k}$, which is @{1 + 2^k}?

          ```python
          def power(x, k):
              return x ** k

          def both(f):
              return f(1) + f(2)
          ```
        choice:
          right: '`both(lambda n: power(n, @{k}))`'
          wrong:
            - text: '`both(lambda n: power(@{k}, n))`'
              why: That makes @{k} the base and `n` the exponent, so it returns @{k + k^2}.
            - text: '`both(power(2, @{k}))`'
              why: That calls `power` right away and passes the number @{2^k}, which `both` cannot call.
            - text: '`both(power)`'
              why: '`both` calls its function with one argument, but `power` needs two, so this is a `TypeError`.'
            - text: '`both(lambda n: power(2, @{k}))`'
              why: That lambda ignores its `n`, so both calls give @{2^k} and the sum is @{2^(k + 1)}.
        run:
          python: |
            prompt
            for code in ["both(lambda n: power(n, @{k}))", "both(lambda n: power(@{k}, n))", "both(power(2, @{k}))", "both(power)", "both(lambda n: power(2, @{k}))"]:
                try:
                    if eval(code) == @{1 + 2^k}:
                        print(code)
                except TypeError:
                    pass
        steps:
          - title: See how the parameter is used
            text: |
              `both` runs `f(1)` and `f(2)`. So `f` has to be a function, not a number, and it has to take exactly one argument.
          - title: Adapt the function that takes two
            text: |
              `power` needs a base and an exponent. A lambda can accept the base as `n` and supply the exponent itself: `lambda n: power(n, @{k})`.
          - title: Run both calls as a check
            text: |
              `f(1)` becomes `power(1, @{k})`, and `f(2)` becomes `power(2, @{k})`.
              $$1 + @{2^k} = @{1 + 2^k}$$
        takeaway: Wrap a call in a lambda to fix some arguments now and leave the rest for later.
      - id: winner-by-rule
        title: Picking a winner by a rule
        skill: 5
        kind: chain
        variants:
          - {a: 52, b: 38, c: 75}
          - {a: 81, b: 29, c: 46}
          - {a: 63, b: 17, c: 94}
        prompt: |
          The lambda decides how these numbers are compared. What is printed?

          ```python
          def best(a, b, f):
              if f(a) > f(b):
                  return a
              return b

          rule = lambda n: n % 10
          top = best(@{a}, @{b}, rule)
          print(best(top, @{c}, rule))
          ```
        number:
          answer: b
          slips:
            - value: max(a, b, c)
              why: That compares the numbers themselves. `best` compares what the lambda makes of them, their last digits.
            - value: mod(b, 10)
              why: That is the winner's last digit. The lambda is used only in the test, and `best` returns the original number.
        run:
          python: prompt
        steps:
          - title: Say in words what the lambda gives
            text: |
              `n % 10` is the last digit of `n`. So `best` returns whichever number has the higher last digit.
          - title: Play the first round
            text: |
              `f(@{a})` is @{mod(a, 10)} and `f(@{b})` is @{mod(b, 10)}. The test fails, so the function returns `b`, and `top` is the whole number @{b}.
          - title: Play the second round
            text: |
              `f(@{b})` is @{mod(b, 10)} and `f(@{c})` is @{mod(c, 10)}. This time the test passes, so `a` is returned and `@{b}` is printed.
        takeaway: A function that is passed in can decide how values are compared without changing the values themselves.
      - id: before-and-after-call
        title: Printing on both sides of a call
        skill: 6
        kind: chain
        variants:
          - {n: 6}
          - {n: 5}
        let:
          h: floor(n / 2)
        prompt: |
          Put the five printed numbers in order.

          ```python
          def echo(n):
              print(n)
              if n > 1:
                  echo(n // 2)
                  print(n * 10)

          echo(@{n})
          ```
        order:
          - text: '`@{n}`'
            why: The outermost call prints its own `n` before doing anything else.
          - text: '`@{h}`'
            why: The call `echo(@{h})` starts while the outer call waits.
          - text: '`1`'
            why: '`echo(1)` prints, fails the test, and makes no further call.'
          - text: '`@{10 * h}`'
            why: The most recent waiting call resumes, and its `n` is still @{h}.
          - text: '`@{10 * n}`'
            why: The outermost call can resume only when `echo(@{h})` is completely done.
        run:
          python: prompt
        steps:
          - title: Collect what is printed on the way down
            text: |
              `print(n)` comes before the recursive call. So `echo(@{n})` prints `@{n}`, `echo(@{h})` prints `@{h}`, and `echo(1)` prints `1`.
          - title: Find where the calls stop
            text: |
              `1 > 1` is false, so `echo(1)` skips both indented lines and ends. Two calls are still waiting, each with one `print` left to do.
          - title: Let the waiting calls finish
            text: |
              They resume in reverse order, each with its own `n`. `echo(@{h})` prints `@{10 * h}`, and then `echo(@{n})` prints `@{10 * n}`.
        takeaway: Lines before a recursive call run on the way down, and lines after it run in reverse order on the way back.
      - id: counting-calls
        title: How many calls in all
        skill: 6
        kind: chain
        variants:
          - {n: 5, p: 5, q: 3, v: 8}
          - {n: 6, p: 9, q: 5, v: 13}
          - {n: 7, p: 15, q: 9, v: 21}
        prompt: |
          Working out `ways(@{n})` takes how many calls to `ways` in all, counting the first one?

          ```python
          def ways(n):
              if n <= 2:
                  return n
              a = ways(n - 1)
              b = ways(n - 2)
              return a + b
          ```
        number:
          answer: 1 + p + q
          slips:
            - value: n
              why: That counts each value of `n` once. Python does not remember earlier answers, so it repeats the same calls.
            - value: v
              why: That is the value that `ways(@{n})` returns, not the number of calls.
        run:
          python: |
            prompt
            plain, calls = ways, []
            def ways(n):
                calls.append(n)
                return plain(n)
            ways(@{n})
            print(len(calls))
        steps:
          - title: Count the calls for the smallest inputs
            text: |
              `ways(1)` and `ways(2)` return at once, so each is a single call. `ways(3)` is itself plus those two, which makes 3.
          - title: Find how one count builds on the others
            text: |
              Any larger call costs 1 for itself, plus everything that its two calls cost. Nothing is remembered, so repeats count in full. For `ways(4)` that is $1 + 3 + 1 = 5$.
            figures:
              - alt: ways(4) calls ways(3) and ways(2). ways(3) in turn calls ways(2) and ways(1). There are five calls.
                graph: |
                  digraph {
                    node [shape=box]; ordering=out
                    a [label="ways(4)"]; b [label="ways(3)"]; c [label="ways(2)"]
                    d [label="ways(2)"]; e [label="ways(1)"]
                    a -> b; a -> c; b -> d; b -> e
                  }
          - title: Build up to the call in the question
            text: |
              By that rule, inputs from 1 to @{n - 1} take @{[1, 1, 3, 5, 9, 15][1:(n - 1)]} calls. `ways(@{n})` needs the last two of those, and itself.
              $$1 + @{p} + @{q} = @{1 + p + q}$$
        takeaway: A function that calls itself twice makes a branching tree of calls, with the same work repeated on different branches.
