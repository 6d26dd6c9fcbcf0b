skills:
  - Work out from a traceback what went wrong
  - Follow a program through try, except, else and finally
  - Predict what a file holds after writing in each mode
  - Read a file's lines and turn them into values
  - Tell which names each form of import provides
  - Choose an assert that reveals a bug
lessons:
  - id: when-things-go-wrong
    title: When Things Go Wrong
    cards:
      - title: An error has a type
        text: |
          When Python cannot carry out a step, it **raises an exception**. The exception's type says what kind of trouble it met.

          | Type | Cause |
          |---|---|
          | `NameError` | a name was never assigned |
          | `TypeError` | a value has the wrong type |
          | `ValueError` | right type, unusable value |
          | `IndexError` | no such position |
          | `KeyError` | no such dictionary key |
          | `ZeroDivisionError` | dividing by 0 |

          For example, `int("ten")` is a `ValueError`: `int` accepts strings, but not that one.
      - title: Read a traceback from the bottom
        text: |
          An unhandled exception stops the program and prints a **traceback**. We shorten them here to fit the screen.

          ```text
          line 4, in <module>
            print(half("8"))
          line 2, in half
            return n / 2
          TypeError: unsupported operand
          type(s) for /: 'str' and 'int'
          ```

          The end says **what** happened: `/` had a string on its left and an int on its right. Just above is **where**. Higher entries are the calls that led there, and `<module>` is the main program. This mistake is in line 4, which passed `"8"`. A message that says `'NoneType'` is about the value `None`.
      - title: Try, and handle the failure
        text: |
          If a line in a `try` block raises an exception, the rest of the block is skipped. Python runs the first `except` that names that type, and then carries on below.

          ```python
          try:
              age = int("ten")
              print("thanks")
          except ValueError:
              age = 0
          print(age)  # 0
          ```

          Here `thanks` is never printed. If no `except` matches, the exception abandons the current function and goes up to its caller, which may have a `try` of its own. If nothing handles it, the program stops.
      - title: Else and finally
        text: |
          Two more blocks can follow the `except` blocks. `else` runs only when the `try` block finished with no exception. `finally` runs last **in every case**, even when an exception is on its way out unhandled, so it is the place for cleaning up.

          | The `try` block | What runs next |
          |---|---|
          | succeeds | `else`, `finally` |
          | fails, with a match | `except`, `finally` |
          | fails, with no match | `finally`, and the exception goes on |
    problems:
      - id: name-that-error
        title: Four lines that fail
        skill: 1
        prompt: |
          Each expression is tried after this line, and each one fails. Match it to the type of exception at the end of its traceback.

          ```python
          row = ["Ada", "36"]
          ```
        match:
          - left: '`row[2]`'
            right: '`IndexError`'
            why: A list of two items has only the indexes 0 and 1 counting from the left.
          - left: '`row[1] + 1`'
            right: '`TypeError`'
            why: '`"36"` is a string, and no string can be added to an int.'
          - left: '`int(row[0])`'
            right: '`ValueError`'
            why: '`int` does accept strings, but `"Ada"` does not spell a number.'
          - left: '`row[Ada]`'
            right: '`NameError`'
            why: Without quotes, `Ada` is read as a variable, and it was never assigned.
        run:
          python: |
            prompt
            for code in ["row[2]", "row[1] + 1", "int(row[0])", "row[Ada]"]:
                try:
                    eval(code)
                except Exception as error:
                    print(type(error).__name__)
        steps:
          - title: Check what is inside each pair of brackets
            text: |
              Python needs the index before it can use the list. `Ada` has no quotes and no value, so that is a `NameError`. Index 2 would be a third item, so that is an `IndexError`.
          - title: Fetch the items that do exist
            text: |
              The other two lookups work, which leaves `"36" + 1` and `int("Ada")`.
          - title: Ask whether another value of that type would work
            text: |
              No string at all can be added to 1, so the type is at fault: `TypeError`. But `int("36")` would be fine, so with `"Ada"` only the value is at fault: `ValueError`.
        takeaway: A `TypeError` means the wrong kind of thing, and a `ValueError` means the right kind with unusable contents.
      - id: interrupted-block
        title: A block that is interrupted
        skill: 2
        variants:
          - {a: 5, x: 2.5, c: 30, d: 100}
          - {a: 8, x: 4.5, c: 20, d: 50}
          - {a: 3, x: 7.25, c: 40, d: 10}
        prompt: |
          What total is printed at the end?

          ```python
          total = 0
          try:
              total += int("@{a}")
              total += int("@{x}")
              total += int("@{c}")
          except ValueError:
              total += @{d}
          print(total)
          ```
        number:
          answer: a + d
          slips:
            - value: a + d + c
              why: That goes back into the `try` block after the `except`. Python never returns to the lines that it skipped.
            - value: d
              why: That undoes the first addition. Work that was finished before the exception stays done.
            - value: a + floor(x) + c
              why: That trims `"@{x}"` to @{floor(x)}. `int` trims floats, but refuses a string with a decimal point.
        run:
          python: prompt
        steps:
          - title: Run the block until a line fails
            text: |
              `int("@{a}")` works, so `total` is @{a}. `int("@{x}")` raises a `ValueError`, because the text is not a whole number.
          - title: Jump out of the block
            text: |
              The failed line adds nothing, and the line with `"@{c}"` is never reached. `total` keeps the @{a} that it already had.
          - title: Run the handler and carry on below it
            text: |
              The `except` names the right type, so it runs, and `print` follows.
              $$@{a} + @{d} = @{a + d}$$
        takeaway: An exception skips the rest of the `try` block, but does not undo the part that has run.
      - id: which-blocks-run
        title: Which of four blocks run
        skill: 2
        variants:
          - entry: '4'
            key: fine
            tried: '`int("4")` is 4, and `12 // 4` is 3. The block finishes with no exception.'
            next: There is nothing to handle, so `except` is skipped and `else` prints `ok`.
            last: The program then ends normally.
          - entry: four
            key: handled
            tried: '`int("four")` raises a `ValueError`, so the division is never attempted.'
            next: The `except` names that type, so it prints `bad`. The `else` is skipped, since the `try` block failed.
            last: The exception was handled, so the program ends normally.
          - entry: '0'
            key: escapes
            tried: '`int("0")` works, but `12 // 0` raises a `ZeroDivisionError`.'
            next: The `except` is only for a `ValueError`, so it is skipped. So is the `else`, since the `try` block failed.
            last: The exception is still unhandled, so it then stops the program.
        prompt: |
          What is the outcome of this program?

          ```python
          try:
              share = 12 // int("@{entry}")
          except ValueError:
              print("bad")
          else:
              print("ok")
          finally:
              print("end")
          ```
        choice:
          pick: key
          options:
            - id: fine
              text: '`ok` then `end`'
              why: '`else` runs only when the `try` block raises nothing at all, and this one fails.'
            - id: handled
              text: '`bad` then `end`'
              why: That handler runs only for a `ValueError`, and `int("@{entry}")` converts without one.
            - id: escapes
              text: '`end` then a `ZeroDivisionError`'
              why: That needs the text to convert to 0, and `"@{entry}"` does not.
            - id: all
              text: '`bad`, `ok`, then `end`'
              why: '`except` and `else` are alternatives, so they never both run.'
            - id: crash
              text: A `ZeroDivisionError` and no output
              why: Whatever happens in the `try` block, `finally` runs and prints `end`.
        run:
          python: prompt
        steps:
          - title: Find out how the try block ends
            text: |
              @{tried}
          - title: See whether except or else applies
            text: |
              @{next}
          - title: Run the block that is never skipped
            text: |
              `finally` prints `end`. @{last}
        takeaway: '`except` needs a matching failure and `else` needs success, but `finally` runs either way.'
      - id: empty-average
        title: What the list must have been
        skill: 1
        kind: chain
        prompt: |
          A program stops with this shortened traceback. Which value of `marks` would cause it?

          ```text
          line 9, in <module>
            report(marks)
          line 6, in report
            print(mean(marks[1:]))
          line 2, in mean
            return sum(xs) / len(xs)
          ZeroDivisionError:
          division by zero
          ```

          Neither function changes its parameter before the line shown.
        choice:
          right: '`[80]`'
          wrong:
            - text: '`[80, 0]`'
              why: The slice is `[0]`, so the sum is 0 and the length is 1. Dividing zero **by** something is fine.
            - text: '`[0, 80]`'
              why: The code divides by the number of items, never by an item, and this slice has one.
            - text: '`None`'
              why: '`None` cannot be sliced, so that would be a `TypeError` in `report`, before `mean` is called.'
            - text: '`["80", "0"]`'
              why: Adding up strings fails first, with a `TypeError` from `sum`.
        run:
          python: |
            for code in ["[80]", "[80, 0]", "[0, 80]", "None", '["80", "0"]']:
                try:
                    xs = eval(code)[1:]
                    sum(xs) / len(xs)
                except ZeroDivisionError:
                    print(code)
                except TypeError:
                    pass
        steps:
          - title: Start from the last lines of the traceback
            text: |
              The failing line has one division, and its divisor is `len(xs)`. For that to be 0, `xs` must be an empty list.
          - title: Move up to see where that value came from
            text: |
              `report` called `mean(marks[1:])`. So the empty list is `marks` without its first item.
          - title: Work back to the original list
            text: |
              Dropping the first item leaves nothing only if there was at most one. `[80][1:]` is `[]`, so `[80]` fits, even though it contains no zero.
        takeaway: The bottom of a traceback shows which value was bad, and the entries above show where it came from.
      - id: none-in-a-traceback
        title: Finding the culprit
        skill: 1
        kind: chain
        variants:
          - left: NoneType
            right: int
            key: fee-none
            meaning: The left value is `None`, and the right one is an ordinary int.
            cause: A call gives `None` when the function ends without returning a value. So the fault lies in `fee`.
          - left: int
            right: NoneType
            key: tip-none
            meaning: The left value is an ordinary int, and the right one is `None`.
            cause: A call gives `None` when the function ends without returning a value. So the fault lies in `tip`.
          - left: int
            right: str
            key: tip-text
            meaning: The left value is an ordinary int, and the right one is a string.
            cause: So `tip` returned text, perhaps from an `input()` that was never converted.
        prompt: |
          Both `fee` and `tip` are meant to return ints. Which explanation fits this shortened traceback?

          ```text
          line 14, in <module>
            print(total(3))
          line 12, in total
            return fee(km) + tip(km)
          TypeError: unsupported operand
          type(s) for +:
          '@{left}' and '@{right}'
          ```
        choice:
          pick: key
          options:
            - id: fee-none
              text: '`fee` reached no `return`'
              why: Then the first type in the message would be `NoneType`, but it is `@{left}`.
            - id: tip-none
              text: '`tip` reached no `return`'
              why: Then the second type in the message would be `NoneType`, but it is `@{right}`.
            - id: fee-text
              text: '`fee` returned a string'
              why: The result of `fee` is on the left of `+`, and the message gives its type as `@{left}`.
            - id: tip-text
              text: '`tip` returned a string'
              why: The result of `tip` is on the right of `+`, and the message gives its type as `@{right}`.
            - id: inside
              text: An addition inside `fee` failed
              why: Then the lowest entry would say `in fee`. It says `in total`, so both calls had finished.
        run:
          python: |
            cases = {"fee-none": (None, 2), "tip-none": (5, None), "fee-text": ("5", 2), "tip-text": (5, "2")}
            for name, (a, b) in cases.items():
                try:
                    a + b
                except TypeError as error:
                    if str(error) == "unsupported operand type(s) for +: '@{left}' and '@{right}'":
                        print(name)
        steps:
          - title: Find the operation that failed
            text: |
              The lowest entry is in `total`, so `fee` and `tip` both ran to the end. What failed is the `+` between their results.
          - title: Match the two types to the two sides
            text: |
              The message lists them from left to right: `@{left}` for `fee(km)` and `@{right}` for `tip(km)`. @{meaning}
          - title: Ask how a call could give that value
            text: |
              @{cause} That function has no entry of its own in the traceback, because it was already over.
        takeaway: A traceback shows where a bad value was used, and the mistake may be in the code that produced it.
      - id: exception-travels-up
        title: An exception inside a call
        skill: 2
        kind: chain
        prompt: |
          Which words does this program print, and in what order?

          ```python
          def look(d):
              try:
                  print(d[0])
              except IndexError:
                  print("inner")
              finally:
                  print("tidy")
              print("back")

          try:
              look({1: "one"})
          except KeyError:
              print("outer")
          ```
        choice:
          right: '`tidy`, `outer`'
          wrong:
            - text: '`inner`, `tidy`, `back`'
              why: '`d` is a dictionary, so the missing 0 is a `KeyError`. The inner handler is for another type.'
            - text: '`tidy`, `back`, `outer`'
              why: '`finally` does not handle the exception, which leaves the function right afterward, so `back` is skipped.'
            - text: '`outer`, `tidy`'
              why: '`finally` runs as its own `try` is left, not at the end of the whole program.'
            - text: '`one`, `tidy`, `back`'
              why: That reads `d[0]` as the first entry. A dictionary looks for the key 0, and its only key is 1.
        run:
          python: prompt
        steps:
          - title: Name the exception that is raised
            text: |
              `d` is a dictionary with no key 0, so `d[0]` raises a `KeyError` before anything is printed.
          - title: Look for a handler in the function
            text: |
              `except IndexError` does not match, so the exception remains unhandled. `finally` runs regardless, and prints `tidy`.
          - title: Follow the exception out to the caller
            text: |
              It abandons the rest of `look`, so `back` never appears. The call sits in a `try` whose `except KeyError` does match, and that prints `outer`.
        takeaway: An unhandled exception runs each `finally` on its way out, and skips everything else until a handler matches.
  - id: reading-and-writing-files
    title: Reading and Writing Files
    cards:
      - title: The mode decides what survives
        text: |
          `open(name, mode)` opens a file, and a `with` block closes it for you afterward.

          | Mode | File exists | File missing |
          |---|---|---|
          | `"r"` | reads it | error |
          | `"w"` | empties it | creates it |
          | `"a"` | adds to its end | creates it |
          | `"x"` | error | creates it |

          The default is `"r"`, and the other three are for writing. The two errors are `FileNotFoundError` and `FileExistsError`. Take care with `"w"`: it erases the old contents **at the moment of opening**, even if you never write anything.
      - title: Write adds exactly what you give it
        text: |
          While a file is open, each `write` continues where the last one ended. Unlike `print`, it takes only a string and adds no space or line break. To end a line, write the **newline** character, typed as `\n`.

          ```python
          with open("pets.txt", "w") as f:
              f.write("cat,")
              f.write("3\n")
              f.write("dog,5\n")
          ```

          That makes two lines, `cat,3` and `dog,5`. Although `\n` takes two keys to type, it is a single character.
      - title: Read lines, then take them apart
        text: |
          Looping over an open file gives one line at a time, as a string that **still ends with its newline**. Strip it, split it, and convert the parts that are numbers.

          ```python
          with open("pets.txt") as f:
              for line in f:
                  text = line.strip()
                  pet, age = text.split(",")
                  print(pet, int(age) + 1)
          ```

          For the line `cat,3`, the split gives `"cat"` and `"3"`, and the output is `cat 4`. `int` ignores a newline at the end of its text, but `==` does not.
      - title: A file remembers your place
        text: |
          `f.readline()` returns the next line, and `f.read()` returns all the rest as one string. Every way of reading, including a `for` loop, starts where the last one stopped.

          ```python
          with open("pets.txt") as f:
              a = f.readline()  # "cat,3\n"
              b = f.read()      # "dog,5\n"
              c = f.read()      # ""
          ```

          At the end there is nothing left, so you get an empty string rather than an error. Opening the file again starts from the top.
    problems:
      - id: opening-an-existing-file
        title: Opening an existing file
        skill: 3
        variants:
          - mode: w
            key: replaced
            opening: Mode `"w"` empties an existing file as it opens it, so `red` is erased.
            writing: The two writes follow each other in the empty file, with nothing added between them.
            result: The file holds only the new text, and the program prints `top10`.
          - mode: a
            key: added
            opening: Mode `"a"` keeps what is in the file and moves to its end, just after the `d`.
            writing: Each write continues from there, and neither adds a space or a newline.
            result: The old and new text run together, and the program prints `redtop10`.
          - mode: x
            key: refused
            opening: Mode `"x"` is only for creating a new file, and this one is already there.
            writing: '`open` raises an exception, so the block is never entered and neither write runs.'
            result: The file still holds `red`, but the program stops with a `FileExistsError` before it can print.
        prompt: |
          The file `note.txt` already holds the three characters `red`. What does this program do?

          ```python
          with open("note.txt", "@{mode}") as f:
              f.write("top")
              f.write("10")
          with open("note.txt") as f:
              print(f.read())
          ```
        choice:
          pick: key
          options:
            - id: replaced
              text: It prints `top10`
              why: That erases the old text, which only mode `"w"` does. This file is opened with `"@{mode}"`.
            - id: added
              text: It prints `redtop10`
              why: That writes after the old text, which takes mode `"a"`. This file is opened with `"@{mode}"`.
            - id: refused
              text: It raises `FileExistsError`
              why: Only mode `"x"` refuses a file that exists. Mode `"@{mode}"` opens it without complaint.
            - id: last
              text: It prints `10`
              why: That lets each `write` replace the file. Only opening can erase it, and later writes follow one another.
            - id: spaced
              text: It prints `red top 10`
              why: '`write` never puts in spaces of its own, in any mode.'
        run:
          python: |
            with open("note.txt", "w") as f:
                f.write("red")
            prompt
        steps:
          - title: Ask what opening in this mode does to the file
            text: |
              @{opening}
          - title: Follow the two writes
            text: |
              @{writing}
          - title: See what is left at the end
            text: |
              @{result}
        takeaway: For a file that exists, `"w"` starts over, `"a"` adds on, and `"x"` refuses to touch it.
      - id: name-not-found
        title: Searching a guest list
        skill: 4
        prompt: |
          Every line of `guests.txt` ends with a newline.

          ```text
          Anna
          Ann
          Ben
          ```

          Which condition fills the blank so that `found` is printed exactly once, for the guest Ann?

          ```python
          with open("guests.txt") as f:
              for line in f:
                  if ____:
                      print("found")
          ```
        choice:
          right: '`line.strip() == "Ann"`'
          wrong:
            - text: '`line == "Ann"`'
              why: The line is really `"Ann\n"`, which has one more character, so nothing matches.
            - text: '`line[:3] == "Ann"`'
              why: That avoids the newline, but `Anna` starts with the same three letters, so it matches twice.
            - text: '`line.split() == "Ann"`'
              why: '`split` gives the list `["Ann"]`, and a list never equals a string.'
            - text: '`line == "Ann".strip()`'
              why: That strips the wrong side. The newline is on the end of `line`.
        run:
          python: |
            with open("guests.txt", "w") as f:
                f.write("Anna\nAnn\nBen\n")
            source = """
            prompt
            """
            for code in ['line.strip() == "Ann"', 'line == "Ann"', 'line[:3] == "Ann"', 'line.split() == "Ann"', 'line == "Ann".strip()']:
                shown = []
                exec(source.replace("____", code), {"print": shown.append})
                if shown == ["found"]:
                    print(code)
        steps:
          - title: Write out the strings that the loop really gets
            text: |
              Each line keeps its ending, so `line` is `"Anna\n"`, then `"Ann\n"`, then `"Ben\n"`. None of those equals `"Ann"`.
          - title: Remove the ending and nothing more
            text: |
              `line.strip()` drops the newline but keeps the whole name, and its result is still a string.
          - title: Check against the similar name
            text: |
              The stripped lines are `"Anna"`, `"Ann"` and `"Ben"`. Only the second equals `"Ann"`, so `found` appears once.
        takeaway: A line read from a file carries its newline, so strip it before you compare it.
      - id: lines-in-a-log
        title: Counting the lines in a log
        skill: 3
        kind: chain
        variants:
          - {a: 4, b: 2, old: 5}
          - {a: 3, b: 5, old: 2}
          - {a: 5, b: 3, old: 4}
        prompt: |
          The file `log` starts with @{old} lines in it. How many lines of text does it hold after this code has run?

          ```python
          for i in range(@{a}):
              with open("log", "w") as f:
                  f.write("start\n")
          for i in range(@{b}):
              with open("log", "a") as f:
                  f.write("step ")
                  f.write("done\n")
          ```
        number:
          answer: 1 + b
          slips:
            - value: a + b
              why: That keeps a line from every pass of the first loop. Each pass reopens the file with `"w"` and erases the one before.
            - value: 1 + 2 * b
              why: That counts each `write` as a line. `"step "` has no newline, so `done` joins it on the same line.
            - value: old + a + b
              why: That keeps everything, but mode `"w"` empties the file each time that it is opened.
        run:
          python: |
            with open("log", "w") as f:
                f.write("old\n" * @{old})
            prompt
            with open("log") as f:
                print(len(f.readlines()))
        steps:
          - title: Count how often the first loop opens the file
            text: |
              `open` is inside the loop, so mode `"w"` empties the file @{a} times. The @{old} old lines go, and only the `start` from the last pass survives.
          - title: See what one pass of the second loop adds
            text: |
              Mode `"a"` erases nothing. Only the second write ends with a newline, so together they add a single line, `step done`.
          - title: Add up the lines that remain
            text: |
              One line is left from the first loop, and each of the @{b} later passes adds another.
              $$1 + @{b} = @{1 + b}$$
        takeaway: Every `open` in mode `"w"` empties the file, so open it once, outside the loop, to keep all the writes.
      - id: assemble-a-parser
        title: Assembling a sales total
        skill: 4
        kind: chain
        prompt: |
          The file `sales.csv` has a heading line and then one sale per line.

          ```text
          item,count
          pen,4
          ink,10
          ```

          With `total` set to 0, put these lines in order so that they add up the counts. Each line that ends in a colon contains all the lines after it.
        order:
          - text: '`with open("sales.csv") as f:`'
            why: Nothing can be read until the file is open and `f` exists.
          - text: '`f.readline()`'
            why: It uses up the heading, once. Inside the loop it would throw away sales.
          - text: '`for line in f:`'
            why: With the heading gone, the loop begins at the first sale.
          - text: '`item, n = line.split(",")`'
            why: It needs the `line` that the loop provides.
          - text: '`total += int(n)`'
            why: It needs the text in `n`, and converts it before adding.
        run:
          python: |
            from itertools import permutations
            with open("sales.csv", "w") as f:
                f.write("item,count\npen,4\nink,10\n")
            parts = ["f.readline()", "for line in f:", 'item, n = line.split(",")', "total += int(n)", 'with open("sales.csv") as f:']
            for lines in permutations(parts):
                depth, source = 0, ""
                for line in lines:
                    source += " " * depth + line + "\n"
                    depth += line.endswith(":")
                v = {"total": 0}
                try:
                    exec(source, v)
                except (SyntaxError, NameError, ValueError):
                    continue
                if v["total"] == 14:
                    print("\n".join(lines))
        steps:
          - title: Follow the names from line to line
            text: |
              `with` provides `f`, the loop needs `f` and provides `line`, the split needs `line` and provides `n`, and the addition needs `n`. That fixes the order of four lines.
          - title: Find the line of the file that would cause trouble
            text: |
              For the heading, `n` would be the word `count`, and `int(n)` would raise a `ValueError`. The loop must never see that line.
          - title: Skip it exactly once
            text: |
              `f.readline()` goes after the file is opened and before the loop. The loop then starts from `pen,4`, and the total is $4 + 10 = 14$.
        takeaway: Read a heading once before the loop, and the loop will pick up from the next line.
      - id: reading-twice
        title: Two loops over one file
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 10, c: 20, d: 40}
          - {a: 5, b: 12, c: 8, d: 30}
          - {a: 9, b: 15, c: 25, d: 2}
        let:
          t: b + c + d
        prompt: |
          The file `data.txt` has four lines, holding @{a}, @{b}, @{c} and @{d} in that order. What is printed?

          ```python
          total = 0
          count = 0
          with open("data.txt") as f:
              f.readline()
              for line in f:
                  total += int(line)
              for line in f:
                  count += 1
          print(total, count)
          ```
        choice:
          right: '`@{t} 0`'
          wrong:
            - text: '`@{t} 4`'
              why: That starts the second loop from the top. The file is still open, and its place is at the end.
            - text: '`@{t} 3`'
              why: That gives the second loop the same three lines, as a list would. The first loop has used them up.
            - text: '`@{t + a} 0`'
              why: That includes the @{a}. `readline` moves past that line even though its result is not stored.
            - text: '`@{t + a} 4`'
              why: That has each loop begin at the first line. Every read continues from where the last one stopped.
        run:
          python: |
            with open("data.txt", "w") as f:
                f.write("@{a}\n@{b}\n@{c}\n@{d}\n")
            prompt
        steps:
          - title: Mark the place in the file before the first loop
            text: |
              `f.readline()` reads the line with @{a}. Nothing keeps that text, but the place has still moved on to line 2.
          - title: Run the first loop from there
            text: |
              It takes the three remaining lines.
              $$@{b} + @{c} + @{d} = @{t}$$
          - title: See what is left for the second loop
            text: |
              The place is now at the end of the file, so that loop makes no passes and `count` stays 0. The output is `@{t} 0`.
        takeaway: An open file is read once from top to bottom, so do all the work in one loop or open it again.
      - id: saving-a-high-score
        title: A high score that is not beaten
        skill: 3
        kind: chain
        prompt: |
          The file `best.txt` holds `50`. What does it hold after this code has run?

          ```python
          score = 30
          with open("best.txt") as f:
              best = int(f.read())
          with open("best.txt", "w") as f:
              if score > best:
                  f.write(str(score))
          ```
        choice:
          right: Nothing at all
          wrong:
            - text: The text `50`
              why: That assumes the file changes only when `write` runs. Opening with `"w"` has already erased it.
            - text: The text `30`
              why: That needs the test to pass. `best` was read before the file was emptied, so it is still 50.
            - text: The text `5030`
              why: That would take mode `"a"`, and a `write` that actually runs.
        run:
          python: |
            with open("best.txt", "w") as f:
                f.write("50")
            prompt
            with open("best.txt") as f:
                print(f.read() or "Nothing at all")
        steps:
          - title: Run the block that only reads
            text: |
              With no mode given, the file is opened for reading. `best` becomes 50 and the file is unchanged.
          - title: Stop just after the second open
            text: |
              Mode `"w"` empties the file at once, before Python has even looked at the `if`.
          - title: See whether anything is put back
            text: |
              `30 > 50` is false, so nothing is written, and the file is closed empty. To keep the record safe, make the test first and open the file inside the `if`.
        takeaway: Open a file with `"w"` only when you are sure that you want to replace what it holds.
  - id: modules-and-tests
    title: Modules and Tests
    cards:
      - title: An import creates names
        text: |
          A **module** is a file of Python code that you can reuse. The `math` module holds `sqrt`, `pi`, `floor` (round down) and much more. Each form of `import` creates only the name that it mentions last.

          | Statement | Then write |
          |---|---|
          | `import math` | `math.pi` |
          | `import math as m` | `m.pi` |
          | `from math import pi` | `pi` |
          | `from math import pi as p` | `p` |

          Using a name that your import did not create, such as `math` after any of the last three, is a `NameError`.
      - title: Imported names are ordinary names
        text: |
          `from math import pi` works like an assignment: it makes your own variable `pi`, with the value that the module's has right now. Whichever assignment, `def` or import comes **latest** decides what a name means.

          ```python
          import math
          from math import pi
          pi = 3
          print(pi)       # 3
          print(math.pi)  # 3.14159...
          ```

          Your `pi` and the module's `math.pi` are separate names, so assigning to one leaves the other alone. Your own files are modules too: `import game` loads `game.py`.
      - title: A good test can fail
        text: |
          `assert` does nothing if its condition is true, and raises an `AssertionError` if it is false. To test a function, assert what it **should** return.

          ```python
          def square(n):
              return n * 2  # a bug

          assert square(2) == 4  # passes
          assert square(3) == 9  # fails
          ```

          The first test misses the bug, since doubling and squaring agree at 2. A test **exposes** a bug when the faulty code fails it and correct code would pass it. Look for inputs where the two disagree: boundaries, negatives, repeats, or items in another order.
    problems:
      - id: four-imports
        title: Four ways to import
        skill: 5
        variants:
          - {lib: math, fn: sqrt, short: s, args: '9'}
          - {lib: random, fn: randint, short: r, args: '1, 6'}
        prompt: |
          The `@{lib}` module has a function called `@{fn}`. Match each import to the call that works after it.
        match:
          - left: '`import @{lib}`'
            right: '`@{lib}.@{fn}(@{args})`'
            why: It creates only the module's name, so the function is reached with a dot.
          - left: '`import @{lib} as @{short}`'
            right: '`@{short}.@{fn}(@{args})`'
            why: Here `@{short}` names the module, and the function inside keeps its own name.
          - left: '`from @{lib} import @{fn}`'
            right: '`@{fn}(@{args})`'
            why: It creates the function's name directly, and no name for the module.
          - left: '`from @{lib} import @{fn} as @{short}`'
            right: '`@{short}(@{args})`'
            why: Here `@{short}` names the function itself, so it can be called.
        run:
          python: |
            for line in ["import @{lib}", "import @{lib} as @{short}", "from @{lib} import @{fn}", "from @{lib} import @{fn} as @{short}"]:
                for call in ["@{short}(@{args})", "@{fn}(@{args})", "@{short}.@{fn}(@{args})", "@{lib}.@{fn}(@{args})"]:
                    try:
                        exec(line + "\n" + call, {})
                        print(call)
                    except (NameError, TypeError, AttributeError):
                        pass
        steps:
          - title: Find the one name that each line creates
            text: |
              It is the last word of the line: `@{lib}`, `@{short}`, `@{fn}` or `@{short}` again. A working call has to start with that name.
          - title: Decide whether that name is the module or the function
            text: |
              A line that starts with `import` names the whole module. A line that starts with `from` names the thing picked out of it.
          - title: Add a dot only for a module
            text: |
              A module needs `.@{fn}` after it, as in `@{short}.@{fn}(@{args})`. A function is called directly, as in `@{short}(@{args})`.
        takeaway: '`import` names a module, `from` names something inside it, and `as` changes only the name that you get.'
      - id: test-the-pass-mark
        title: Testing a pass mark
        skill: 6
        variants:
          - {k: 60}
          - {k: 50}
          - {k: 75}
        prompt: |
          A mark of @{k} or more should pass. Which test fails for this code, but would succeed once its bug is fixed?

          ```python
          def passed(mark):
              return mark > @{k}
          ```
        choice:
          right: '`assert passed(@{k})`'
          wrong:
            - text: '`assert not passed(@{k})`'
              why: That asserts what the faulty code does, not what it should do. It succeeds now and would fail after the fix.
            - text: '`assert passed(@{k + 1})`'
              why: Both `>` and `>=` accept @{k + 1}, so this succeeds with or without the bug.
            - text: '`assert not passed(@{k - 1})`'
              why: Both versions reject @{k - 1}, so this cannot tell them apart.
            - text: '`assert passed(@{k - 1})`'
              why: This does fail, but the test is at fault. Correct code would fail it too.
        run:
          python: |
            prompt
            def holds(test, f):
                return eval(test[7:], {"passed": f})
            for test in ["assert passed(@{k})", "assert not passed(@{k})", "assert passed(@{k + 1})", "assert not passed(@{k - 1})", "assert passed(@{k - 1})"]:
                if not holds(test, passed) and holds(test, lambda m: m in range(@{k}, 101)):
                    print(test)
        steps:
          - title: Compare the code with the rule
            text: |
              "@{k} or more" means `>=`, but the code has `>`.
          - title: Find an input on which the two disagree
            text: |
              They agree on every mark above or below @{k}. At exactly @{k}, the rule says `True` and the code returns `False`.
          - title: Assert the result that the rule demands
            text: |
              `assert passed(@{k})` raises an `AssertionError` now, and is silent once `>` becomes `>=`.
        takeaway: Test on the boundary itself, and take the expected result from the rule, not from the code.
      - id: which-name-is-missing
        title: After two imports
        skill: 5
        prompt: |
          These are the only lines that have run.

          ```python
          import math as m
          from math import sqrt as root
          ```

          Which expression works without an error?
        choice:
          right: '`m.sqrt(root(16))`'
          wrong:
            - text: '`math.sqrt(root(16))`'
              why: '`as m` creates the name `m` instead of `math`, not as well as it.'
            - text: '`m.root(m.sqrt(16))`'
              why: '`root` is a name in your program. Inside the module, the function is still called `sqrt`.'
            - text: '`root(sqrt(16))`'
              why: The second line creates only `root`, so a bare `sqrt` is a `NameError`.
            - text: '`floor(root(16))`'
              why: Importing one function does not bring in the others. This one would have to be `m.floor`.
        run:
          python: |
            source = """
            prompt
            """
            for code in ["m.sqrt(root(16))", "math.sqrt(root(16))", "m.root(m.sqrt(16))", "root(sqrt(16))", "floor(root(16))"]:
                try:
                    exec(source + code, {})
                    print(code)
                except (NameError, AttributeError):
                    pass
        steps:
          - title: List the names that the two lines create
            text: |
              There are just two: `m` for the module, and `root` for its square root function. A bare `math`, `sqrt` or `floor` is unknown.
          - title: Work out what can follow the dot
            text: |
              `as` does not rename anything inside the module. So `m.sqrt` exists as it always did, and `m.root` does not.
          - title: Run the expression that is left
            text: |
              `root` and `m.sqrt` are two routes to one function. `root(16)` is `4.0`, and `m.sqrt(4.0)` is `2.0`.
        takeaway: '`as` chooses the name in your program and changes nothing inside the module.'
      - id: test-the-largest
        title: Testing a search for the largest
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 7}
          - {a: 3, b: 8}
          - {a: 4, b: 9}
        prompt: |
          `top` should return the largest number in a list that is not empty. Which condition, placed after `assert`, exposes its bug?

          ```python
          def top(nums):
              best = 0
              for n in nums:
                  if n > best:
                      best = n
              return best
          ```
        choice:
          right: '`top([-@{b}, -@{a}]) == -@{a}`'
          wrong:
            - text: '`top([-@{b}, @{a}, -1]) == @{a}`'
              why: One positive number is enough to replace the starting 0, so this test succeeds.
            - text: '`top([@{a}, @{b}, @{b}]) == @{b}`'
              why: The second @{b} is not greater than the first, but `best` is already @{b}, so a tie does no harm.
            - text: '`top([-@{a}, 0, -@{b}]) == 0`'
              why: '`best` never changes here, but its starting 0 happens to be the right answer.'
            - text: '`top([@{b}]) == @{b}`'
              why: A single positive item beats the starting 0 and is returned correctly.
        run:
          python: |
            prompt
            for test in ["top([-@{b}, -@{a}]) == -@{a}", "top([-@{b}, @{a}, -1]) == @{a}", "top([@{a}, @{b}, @{b}]) == @{b}", "top([-@{a}, 0, -@{b}]) == 0", "top([@{b}]) == @{b}"]:
                if not eval(test) and eval(test, {"top": max}):
                    print(test)
        steps:
          - title: Look for a value that does not come from the list
            text: |
              `best` starts at 0, so the function behaves as if every list had an extra 0 in it.
          - title: Work out when that changes the answer
            text: |
              An extra 0 is harmless if the list has any item that is 0 or more. It wins wrongly only when **every** item is negative.
          - title: Trace such a list
            text: |
              For `[-@{b}, -@{a}]`, neither item is greater than 0, so the function returns 0 instead of `-@{a}` and the assertion fails. Starting from `best = nums[0]` repairs it.
        takeaway: To test a starting value, choose an input in which nothing ever replaces it.
      - id: setting-imported-twice
        title: A setting imported two ways
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 5, c: 9}
          - {a: 4, b: 1, c: 7}
          - {a: 2, b: 8, c: 6}
        prompt: |
          The file `config.py` has one line, `lives = @{a}`. What does this program in the same folder print?

          ```python
          lives = @{b}
          import config
          from config import lives
          config.lives = @{c}
          print(lives, config.lives)
          ```
        choice:
          right: '`@{a} @{c}`'
          wrong:
            - text: '`@{c} @{c}`'
              why: That keeps `lives` linked to the module. The import gave it the value of that moment, and later assignments do not reach it.
            - text: '`@{b} @{c}`'
              why: That protects the variable from line 1. A `from` import replaces an existing name without warning.
            - text: '`@{a} @{a}`'
              why: Line 4 does not edit the file, but it does change the loaded module's variable for this run.
            - text: '`@{b} @{a}`'
              why: That treats both values as fixed. Line 3 replaces the program's `lives`, and line 4 replaces the module's.
        run:
          python: |
            import sys, types
            module = types.ModuleType("config")
            exec("lives = @{a}", module.__dict__)
            sys.modules["config"] = module
            prompt
            del sys.modules["config"]
        steps:
          - title: Tell the two variables apart
            text: |
              After two lines, the program has its own `lives`, which is @{b}, and the module has `config.lives`, which is @{a}.
          - title: Treat the from line as an assignment
            text: |
              It acts like `lives = config.lives`. So the program's `lives` becomes @{a}, and the @{b} is lost.
          - title: See which name the next line changes
            text: |
              `config.lives = @{c}` assigns only to the module's variable. The program's own keeps its @{a}, so the output is `@{a} @{c}`.
        takeaway: A `from` import assigns a name once, replacing any old value, and does not follow later changes in the module.
      - id: test-the-order-check
        title: Testing a check for rising values
        skill: 6
        kind: chain
        variants:
          - {a: 1, b: 3, c: 5, d: 8}
          - {a: 2, b: 4, c: 7, d: 9}
          - {a: 0, b: 2, c: 3, d: 6}
        prompt: |
          `up` should return `True` only if each number is greater than the one before. Which condition, placed after `assert`, exposes its bug?

          ```python
          def up(a):
              for i in range(1, len(a) - 1):
                  if a[i] <= a[i - 1]:
                      return False
              return True
          ```
        choice:
          right: '`not up(@{[a, b, d, c]})`'
          wrong:
            - text: '`not up(@{[b, a, c, d]})`'
              why: The loop starts at 1, but `a[i - 1]` reaches index 0. The first pair is checked, and this drop is caught.
            - text: '`not up(@{[a, b, b, d]})`'
              why: '`<=` catches the equal pair in the middle, so the function correctly returns `False`.'
            - text: '`not up(@{[d, c, b, a]})`'
              why: The last pair is out of order, but so is the first, which already makes the function return `False`.
            - text: '`up(@{[a, b, c, d]})`'
              why: Skipping a comparison cannot spoil a list that really is rising, so this succeeds.
        run:
          python: |
            prompt
            for test in ["not up(@{[a, b, d, c]})", "not up(@{[b, a, c, d]})", "not up(@{[a, b, b, d]})", "not up(@{[d, c, b, a]})", "up(@{[a, b, c, d]})"]:
                if not eval(test) and eval(test, {"up": lambda xs: xs == sorted(set(xs))}):
                    print(test)
        steps:
          - title: List the comparisons made for four items
            text: |
              `range(1, 3)` gives 1 and 2. So index 1 is compared with index 0, and index 2 with index 1.
          - title: Find the comparison that is missing
            text: |
              Index 3 is never looked at, so the last pair goes unchecked. The range should stop at `len(a)`.
          - title: Build a list that only that comparison would catch
            text: |
              It has to rise until the very end and then fall, like `@{[a, b, d, c]}`. The function wrongly returns `True` for it, so asserting `not up(...)` fails and reveals the bug.
        takeaway: To expose a skipped check, use an input whose only fault is at the place that is skipped.
