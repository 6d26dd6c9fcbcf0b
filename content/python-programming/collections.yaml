skills:
  - Pack, unpack and swap values with tuples
  - Predict the pairs that enumerate and zip give a loop
  - Follow lookups, updates and defaults in a dictionary
  - Complete a loop that counts or groups with a dictionary
  - Work out unions, intersections, differences and membership of sets
  - Predict the order that a sort key gives
lessons:
  - id: tuples-and-pairs
    title: Tuples and Pairs
    cards:
      - title: Packing and unpacking
        text: |
          A **tuple** is a group of values that cannot be changed. Commas **pack** values into one, with or without parentheses, and it is indexed like a list. Several names on the left of `=` **unpack** it, in order.

          ```python
          size = 800, 600
          print(size[0])  # 800
          w, h = size
          print(h)        # 600
          ```

          Unpacking needs exactly one name for each item, or it stops with a `ValueError`. Assigning to an item, as in `size[0] = 5`, is a `TypeError`. A function that ends with `return a, b` hands back one tuple.
      - title: The right side goes first
        text: |
          When one line assigns several names, Python works out **everything** on the right before it changes anything on the left. So all the expressions see the old values.

          ```python
          a = 3
          b = 8
          a, b = b, a
          print(a, b)  # 8 3
          ```

          The right side packs the tuple `(8, 3)`, and only then is it unpacked into `a` and `b`. That swaps two variables with no need for a spare one.
      - title: Loops that receive pairs
        text: |
          `enumerate` pairs each item with a counter, as `(number, item)`. The counter begins at 0, or at a second argument if you give one. `zip` pairs up the items of two sequences by position, and ends when the **shorter** one does.

          | Call | Pairs |
          |---|---|
          | `enumerate("hi")` | `(0, "h")`, `(1, "i")` |
          | `enumerate("hi", 5)` | `(5, "h")`, `(6, "i")` |
          | `zip("hi", [7, 8, 9])` | `("h", 7)`, `("i", 8)` |

          A loop can unpack each pair as it arrives: `for n, letter in enumerate("hi"):` starts with `n` at 0 and `letter` at `"h"`.
    problems:
      - id: uses-of-a-tuple
        title: Four things to try on a tuple
        skill: 1
        variants:
          - {p: 4, q: 7, r: 9}
          - {p: 8, q: 3, r: 5}
        prompt: |
          Each of these lines is tried on its own, just after `t = (@{p}, @{q}, @{r})`. Match it to the value that `b` gets, or to the error that it causes.
        match:
          - left: '`a, b, c = t`'
            right: '`@{q}`'
            why: Three names take three items in order, and `b` is the second.
          - left: '`a, b = t[1:]`'
            right: '`@{r}`'
            why: The slice has just two items, @{q} and @{r}, so it fits two names.
          - left: '`a, b = t`'
            right: '`ValueError`'
            why: Python will not drop the spare item when three are unpacked into two names.
          - left: '`t[0], b = 1, 2`'
            right: '`TypeError`'
            why: The counts match, but an item of a tuple cannot be replaced.
        run:
          python: |
            for line in ["a, b, c = t", "a, b = t[1:]", "a, b = t", "t[0], b = 1, 2"]:
                v = {"t": (@{p}, @{q}, @{r})}
                try:
                    exec(line, v)
                    print(v["b"])
                except Exception as error:
                    print(type(error).__name__)
        steps:
          - title: Count the targets and the values on each line
            text: |
              `t` has three items and `t[1:]` has two. Only `a, b = t` is out of balance, with two names for three items, so it causes the `ValueError`.
          - title: Look for an attempt to change the tuple
            text: |
              `t[0]` on the left of `=` would replace the @{p}. A tuple does not allow that, so that line causes the `TypeError`.
          - title: Unpack the two lines that work
            text: |
              In both, `b` takes the second value. That is `@{q}` in `(@{p}, @{q}, @{r})`, and `@{r}` in the slice `(@{q}, @{r})`.
        takeaway: You can read, slice and unpack a tuple, provided that the counts match, but you cannot change it.
      - id: numbering-a-queue
        title: Numbering a queue
        skill: 2
        variants:
          - {p: Ana, q: Ben, r: Cy, s: Dee}
          - {p: Kim, q: Lou, r: Max, s: Noa}
          - {p: Raj, q: Sam, r: Tia, s: Uma}
        prompt: |
          What is the **second** line that this loop prints?

          ```python
          names = ["@{p}", "@{q}",
                   "@{r}", "@{s}"]
          for a, b in enumerate(names, 1):
              print(a, b)
          ```
        choice:
          right: '`2 @{q}`'
          wrong:
            - text: '`1 @{q}`'
              why: That counts from 0, but the second argument makes the counter begin at 1.
            - text: '`2 @{r}`'
              why: That starts from the item at index 1. The 1 changes only the numbering, and no name is skipped.
            - text: '`@{q} 2`'
              why: That follows the order of the arguments. Each pair from `enumerate` has the number first.
        run:
          python: |
            show, shown = print, []
            print = lambda *values: shown.append(values)
            prompt
            show(*shown[1])
        steps:
          - title: Decide what the extra argument controls
            text: |
              The `1` is where the counter begins. The loop still begins with the first name, `"@{p}"`.
          - title: Write out the first two pairs
            text: |
              The counter rises by one for each name, giving `(1, "@{p}")` and then `(2, "@{q}")`.
          - title: Unpack the second pair
            text: |
              `a` takes the number and `b` takes the name, so the line reads `2 @{q}`.
        takeaway: The second argument of `enumerate` sets the first number, and never skips an item.
      - id: update-both-at-once
        title: Two updates on one line
        skill: 1
        kind: chain
        variants:
          - {p: 2, q: 5}
          - {p: 1, q: 4}
          - {p: 3, q: 7}
        prompt: |
          What is the value of `b` after the loop?

          ```python
          a, b = @{p}, @{q}
          for turn in range(3):
              a, b = b, a + b
          print(b)
          ```
        number:
          answer: 2 * p + 3 * q
          slips:
            - value: 8 * q
              why: That changes `a` first and uses the new `a` in `a + b`. Both values on the right are worked out before either name changes.
            - value: p + 2 * q
              why: That is `b` after only two passes, and also the final `a`. The loop makes three.
            - value: q + 3 * p
              why: That adds the original @{p} every time, but `a` is updated on each pass too.
        run:
          python: prompt
        steps:
          - title: Pack the right side using the old values
            text: |
              On the first pass, `b` is @{q} and `a + b` is $@{p} + @{q} = @{p + q}$. Nothing has changed yet, and the tuple is `(@{q}, @{p + q})`.
          - title: Unpack it into the two names
            text: |
              Now `a` becomes @{q} and `b` becomes @{p + q}. In words: the old `b` moves to `a`, and the old sum goes to `b`.
          - title: Repeat for the other two passes
            text: |
              Each row is made entirely from the row above it.

              | After pass | `a` | `b` |
              |---|---|---|
              | 1 | @{q} | @{p + q} |
              | 2 | @{p + q} | @{p + 2 * q} |
              | 3 | @{p + 2 * q} | @{2 * p + 3 * q} |
        takeaway: In `a, b = x, y`, both expressions on the right see the values from before the line.
      - id: lists-of-unequal-length
        title: Pairing prices with quantities
        skill: 2
        variants:
          - {p: [3, 5, 2, 9], q: [2, 1, 4]}
          - {p: [4, 6, 3, 7], q: [1, 3, 2]}
          - {p: [5, 2, 8, 6], q: [3, 4, 2]}
        let:
          t: p[1] * q[1] + p[2] * q[2] + p[3] * q[3]
        prompt: |
          One of these lists is longer than the other. What does the program do?

          ```python
          prices = @{p}
          counts = @{q}
          total = 0
          for p, n in zip(prices, counts):
              total += p * n
          print(total)
          ```
        choice:
          right: It prints `@{t}`
          wrong:
            - text: It prints `@{t + p[4]}`
              why: That adds the leftover price of @{p[4]}. With no partner, it never reaches the loop.
            - text: It prints `@{sum(p) * sum(q)}`
              why: That pairs every price with every count, as two nested loops would. `zip` pairs them by position.
            - text: It stops with an `IndexError`
              why: Asking for `counts[3]` would do that, but `zip` simply ends when the shorter list runs out.
        run:
          python: prompt
        steps:
          - title: Line the two lists up by position
            text: |
              First goes with first, and so on: `(@{p[1]}, @{q[1]})`, `(@{p[2]}, @{q[2]})` and `(@{p[3]}, @{q[3]})`.
          - title: Decide what happens to the spare item
            text: |
              `counts` has run out, so `zip` ends. The price @{p[4]} is ignored, with no error or warning.
          - title: Add one product for each pair
            text: |
              Each pass unpacks a pair into `p` and `n`, and multiplies them.
              $$@{p[1] * q[1]} + @{p[2] * q[2]} + @{p[3] * q[3]} = @{t}$$
        takeaway: '`zip` stops quietly at the end of the shorter sequence, so extra items are dropped.'
      - id: two-results-twice
        title: A function with two results
        skill: 1
        kind: chain
        variants:
          - {n: 47, k: 10, j: 3}
          - {n: 59, k: 12, j: 4}
          - {n: 69, k: 20, j: 2}
        let:
          q: floor(n / k)
          r: mod(n, k)
          q2: floor(r / j)
          r2: mod(r, j)
        prompt: |
          Muffins go into boxes of @{k}, and the spare ones into bags of @{j}. Exactly what is printed?

          ```python
          def pack(n, size):
              return n // size, n % size

          boxes, rest = pack(@{n}, @{k})
          bags = pack(rest, @{j})
          print(boxes, bags)
          ```
        choice:
          right: '`@{q} (@{q2}, @{r2})`'
          wrong:
            - text: '`@{q} @{q2}`'
              why: That gives `bags` only the first result. A single name receives the whole tuple.
            - text: '`@{q} @{q2} @{r2}`'
              why: '`print` does not unpack a tuple. It shows it as one value, with parentheses and a comma.'
            - text: '`(@{q}, @{r}) (@{q2}, @{r2})`'
              why: That leaves the first result packed too, but two names on the left split it into `boxes` and `rest`.
            - text: Nothing, due to a `ValueError`
              why: The counts have to match only when you unpack. With one plain name on the left, nothing is unpacked.
        run:
          python: prompt
        steps:
          - title: Work out what the first call returns
            text: |
              The comma in the `return` line packs both results into one tuple. `pack(@{n}, @{k})` gives `(@{q}, @{r})`.
          - title: Look at the left side of that assignment
            text: |
              There are two names, so the tuple is unpacked: `boxes` is @{q} and `rest` is @{r}.
          - title: Do the same for the second call
            text: |
              `pack(@{r}, @{j})` gives `(@{q2}, @{r2})`. This time there is only one name, so `bags` holds the tuple itself, and the output is `@{q} (@{q2}, @{r2})`.
        takeaway: A function that returns two values returns one tuple, which stays whole unless you unpack it.
      - id: zip-with-neighbor
        title: A list zipped with its own slice
        skill: 2
        kind: chain
        variants:
          - {h: [10, 14, 11, 17, 16]}
          - {h: [20, 25, 23, 31, 27]}
          - {h: [12, 19, 14, 23, 22]}
        let:
          up: h[2] - h[1] + h[4] - h[3]
          down: h[2] - h[3] + h[4] - h[5]
        prompt: |
          The list holds the heights along a trail. What total does the code print?

          ```python
          h = @{h}
          total = 0
          for a, b in zip(h, h[1:]):
              if b > a:
                  total += b - a
          print(total)
          ```
        number:
          answer: up
          slips:
            - value: up - down
              why: That adds the drops as negative amounts, but the `if` skips those pairs.
            - value: down
              why: That has each pair backward. `a` comes from `h`, so it is the earlier height, and `b` is the later one.
        run:
          python: prompt
        steps:
          - title: Write out the second sequence
            text: |
              `h[1:]` is the list without its first item, `@{h[2:5]}`. Zipping `h` with it pairs each height with the next one.
          - title: Go through the pairs
            text: |
              The slice has four items, so there are four passes.

              | `a` | `b` | Added |
              |---|---|---|
              | @{h[1]} | @{h[2]} | @{h[2] - h[1]} |
              | @{h[2]} | @{h[3]} | nothing |
              | @{h[3]} | @{h[4]} | @{h[4] - h[3]} |
              | @{h[4]} | @{h[5]} | nothing |
          - title: Add the amounts that passed the test
            text: |
              Only the uphill stretches count, so the result is the total climb.
              $$@{h[2] - h[1]} + @{h[4] - h[3]} = @{up}$$
        takeaway: '`zip(a, a[1:])` gives a loop each item together with the one that follows it.'
  - id: dictionaries
    title: Dictionaries
    cards:
      - title: Look things up by key
        text: |
          A **dictionary** stores each **value** under a **key**. Assigning to a new key adds an entry. Assigning to a key that is already there replaces its value, so no key appears twice.

          ```python
          ages = {"Mo": 14, "Li": 16}
          ages["Jo"] = 15
          ages["Mo"] += 1
          print(ages["Mo"])    # 15
          print(len(ages))     # 3
          print("Li" in ages)  # True
          ```

          `len` counts the entries, and `in` searches **only the keys**. To loop over a dictionary, `ages.items()` gives `(key, value)` pairs, in the order that the keys were first added.
      - title: When the key is missing
        text: |
          Reading a missing key with square brackets stops the program with a `KeyError`. So does `d[key] += 1`, since it has to read the old value first.

          The `get` method is the safe way to read. It returns the stored value if there is one. Otherwise it returns the default that you give, or `None` if you give none.

          ```python
          pets = {"cat": 2}
          print(pets.get("cat", 0))  # 2
          print(pets.get("dog", 0))  # 0
          print(len(pets))           # 1
          ```

          `get` never adds an entry.
      - title: Counting and grouping
        text: |
          To count things, make each thing a key. The loop has two cases to handle: a key that is new, and a key that it has met before.

          ```python
          seen = {}
          for ch in "noon":
              if ch not in seen:
                  seen[ch] = 0
              seen[ch] += 1
          print(seen)  # {'n': 2, 'o': 2}
          ```

          Only a new key gets the starting value, but **every** item gets the update. To group items instead of counting them, start each key with an empty list, `[]`, and `append` to it.
    problems:
      - id: stock-updates
        title: Updating the stock
        skill: 3
        variants:
          - {a: 4, b: 9, c: 6, d: 2}
          - {a: 7, b: 3, c: 5, d: 8}
          - {a: 10, b: 6, c: 8, d: 1}
        prompt: |
          What does this stock program print?

          ```python
          stock = {"pen": @{a}, "ink": @{b}}
          stock["pad"] = @{d}
          stock["pen"] = @{c}
          print(len(stock), stock["pen"])
          ```
        choice:
          right: '`3 @{c}`'
          wrong:
            - text: '`4 @{c}`'
              why: That adds a second `"pen"` entry. A key appears only once, so its value is replaced.
            - text: '`3 @{a + c}`'
              why: That adds @{c} to the old @{a}, which would take `+=`.
            - text: '`6 @{c}`'
              why: That counts keys and values separately. `len` counts each pair once.
            - text: '`3 @{a}`'
              why: That protects the value that was there first, but assigning to an existing key overwrites it.
        run:
          python: prompt
        steps:
          - title: Check whether the first key assigned is new
            text: |
              `"pad"` is not in the dictionary yet, so line 2 adds a third entry.
          - title: Check the second key in the same way
            text: |
              `"pen"` is already there. Line 3 replaces its @{a} with @{c}, and adds no entry.
          - title: Read off the size and the value
            text: |
              The keys are `"pen"`, `"ink"` and `"pad"`, so the output is `3 @{c}`.
        takeaway: Assigning to a key adds an entry if the key is new, and replaces the value if it is not.
      - id: four-lookups
        title: Four ways to ask a menu
        skill: 3
        variants:
          - {a: 3, b: 5, k: 1}
          - {a: 4, b: 7, k: 9}
        prompt: |
          Match each expression to its result.

          ```python
          d = {"tea": @{a}, "pie": @{b}}
          ```
        match:
          - left: '`d.get("tea", @{k})`'
            right: '`@{a}`'
            why: The key is present, so the default is ignored.
          - left: '`d.get("jam", @{k})`'
            right: '`@{k}`'
            why: The key is missing, so the default is returned.
          - left: '`d.get(@{b})`'
            right: '`None`'
            why: '@{b} is a value, not a key, and this call gives no default.'
          - left: '`d[0]`'
            right: '`KeyError`'
            why: Brackets on a dictionary take a key, not a position, and there is no key 0.
        run:
          python: |
            prompt
            print(d.get("tea", @{k}))
            print(d.get("jam", @{k}))
            print(d.get(@{b}))
            print(d[0])
        steps:
          - title: List the keys that exist
            text: |
              The only keys are `"tea"` and `"pie"`. A lookup never searches the values or counts positions, so `"jam"`, `@{b}` and `0` are all missing keys.
          - title: Answer the lookup that succeeds
            text: |
              `"tea"` is found, so `get` returns its stored `@{a}` and has no use for the default.
          - title: See how each form copes with a missing key
            text: |
              `get` with a default returns that default, `@{k}`. `get` without one returns `None`. Square brackets have no fallback and cause a `KeyError`.
        takeaway: A dictionary finds things only by key, and a missing key is an error unless you use `get`.
      - id: complete-the-tally
        title: Completing a vote counter
        skill: 4
        prompt: |
          Which expression fills the blank so that `tally` ends as `{"yes": 2, "no": 1}`?

          ```python
          tally = {}
          for v in ["yes", "no", "yes"]:
              tally[v] = ____
          ```
        choice:
          right: '`tally.get(v, 0) + 1`'
          wrong:
            - text: '`tally[v] + 1`'
              why: On the first pass there is no `"yes"` entry to read, so this stops with a `KeyError`.
            - text: '`tally.get(v, 1)`'
              why: That starts each key at 1 but never adds to it, so `"yes"` stays at 1.
            - text: '`tally.get(v, 1) + 1`'
              why: A new key would start at 2, so every count comes out one too high.
            - text: '`tally.get(v) + 1`'
              why: With no default, `get` gives `None` for a new key, and `None + 1` is a `TypeError`.
        run:
          python: |
            source = """
            prompt
            """
            for code in ["tally.get(v, 0) + 1", "tally[v] + 1", "tally.get(v, 1)", "tally.get(v, 1) + 1", "tally.get(v) + 1"]:
                names = {}
                try:
                    exec(source.replace("____", code), names)
                except (KeyError, TypeError):
                    continue
                if names["tally"] == {"yes": 2, "no": 1}:
                    print(code)
        steps:
          - title: Say what each pass has to store
            text: |
              The new count for `v` is its count so far, plus 1 for this vote.
          - title: Handle a vote that has not been seen before
            text: |
              Its count so far is 0, but there is no entry to read that from. `tally.get(v, 0)` gives 0 for a new key and the stored count for an old one.
          - title: Trace the three votes
            text: |
              With `tally.get(v, 0) + 1` in the blank, the second `"yes"` builds on the first.

              | `v` | `get` gives | Stored |
              |---|---|---|
              | `"yes"` | 0 | 1 |
              | `"no"` | 0 | 1 |
              | `"yes"` | 1 | 2 |
        takeaway: '`d[k] = d.get(k, 0) + 1` counts new and repeated keys with the same line.'
      - id: default-not-stored
        title: Two defaults for one player
        skill: 3
        kind: chain
        variants:
          - {a: 10, b: 4, j: 5, k: 1}
          - {a: 20, b: 7, j: 3, k: 2}
          - {a: 8, b: 6, j: 10, k: 3}
        prompt: |
          Keep track of which keys exist. What number is printed?

          ```python
          pts = {"Al": @{a}, "Bo": @{b}}
          pts["Al"] += pts.get("Cy", @{j})
          pts["Al"] += pts.get("Bo", @{j})
          last = pts.get("Cy", @{k})
          print(pts["Al"] + last)
          ```
        number:
          answer: a + j + b + k
          slips:
            - value: a + 2 * j + b
              why: That assumes line 2 stored @{j} under `"Cy"`. `get` only reads, so the key is still missing in line 4.
            - value: a + 2 * j + k
              why: That uses the default for `"Bo"` too, but that key exists and holds @{b}.
        run:
          python: prompt
        steps:
          - title: Work out the first lookup
            text: |
              There is no `"Cy"`, so `get` returns the default, @{j}. The entry that changes is the one on the left, `"Al"`.
              $$@{a} + @{j} = @{a + j}$$
          - title: Work out the second lookup
            text: |
              `"Bo"` exists, so its stored value is used and the default is not.
              $$@{a + j} + @{b} = @{a + j + b}$$
          - title: Ask whether the missing key has appeared
            text: |
              No line has assigned to `pts["Cy"]`, so it is still missing, and `last` is the new default, @{k}.
              $$@{a + j + b} + @{k} = @{a + j + b + k}$$
        takeaway: The default in `get` is used for that one lookup and is never saved in the dictionary.
      - id: assemble-grouping
        title: Assembling a loop that groups words
        skill: 4
        kind: chain
        prompt: |
          This loop should group words by their length, so that `groups` ends as `{2: ["up", "on"], 3: ["off"]}`.

          ```python
          groups = {}
          for w in ["up", "off", "on"]:
              ____
          ```

          Put the four lines of its body in order. Only the line right after the `if` is indented under it.
        order:
          - text: '`n = len(w)`'
            why: Each of the other lines uses the key `n`, so it has to be worked out for this word.
          - text: '`if n not in groups:`'
            why: With the key known, the loop can check whether it is new.
          - text: '`groups[n] = []`'
            why: It belongs under the `if`. Run for an old key, it would wipe out the words already collected.
          - text: '`groups[n].append(w)`'
            why: The list for `n` is now sure to exist, so every word can be added to it.
        run:
          python: |
            from itertools import permutations
            source = """
            prompt
            """
            for lines in permutations(["groups[n] = []", "groups[n].append(w)", "if n not in groups:", "n = len(w)"]):
                body = "\n    ".join(lines).replace(":\n", ":\n    ")
                v = {}
                try:
                    exec(source.replace("____", body), v)
                except (SyntaxError, NameError, KeyError):
                    continue
                if v["groups"] == {2: ["up", "on"], 3: ["off"]}:
                    print("\n".join(lines))
        steps:
          - title: Find the line that the others depend on
            text: |
              The key is the word's length, and three lines use it. So the body opens with `n = len(w)`.
          - title: Choose the action that only a new key needs
            text: |
              A key needs its empty list just once. So `groups[n] = []` goes under `if n not in groups:`, and `"on"` will not erase `"up"`.
          - title: Place the action that every word needs
            text: |
              `groups[n].append(w)` has to read `groups[n]`, which would be a `KeyError` before the list exists. It goes last, outside the `if`.
        takeaway: To group items, create a key's list once, and then append to it every time.
      - id: turning-a-dictionary-around
        title: Turning a dictionary around
        skill: 4
        kind: chain
        prompt: |
          This code should list who is in each room, so that `out` ends as `{7: ["Al", "Cy"], 9: ["Bo"]}`. Which line fills the blank?

          ```python
          room = {"Al": 7, "Bo": 9, "Cy": 7}
          out = {}
          for k, v in room.items():
              old = out.get(v, [])
              ____
          ```
        choice:
          right: '`out[v] = old + [k]`'
          wrong:
            - text: '`out[k] = old + [v]`'
              why: That keeps the names as the keys. In the result, the room number `v` has to be the key.
            - text: '`out[v] = old.append(k)`'
              why: '`append` returns `None`, so this stores `None` in place of a list, and then fails on the second person in room 7.'
            - text: '`old.append(k)`'
              why: For a new room, `old` is a default list that `get` did not store. The name is lost with it, and `out` stays empty.
            - text: '`out[v] = [k]`'
              why: That starts a fresh list each time, so `"Cy"` replaces `"Al"`.
        run:
          python: |
            source = """
            prompt
            """
            for code in ["out[v] = old + [k]", "out[k] = old + [v]", "out[v] = old.append(k)", "old.append(k)", "out[v] = [k]"]:
                names = {}
                try:
                    exec(source.replace("____", code), names)
                except AttributeError:
                    continue
                if names["out"] == {7: ["Al", "Cy"], 9: ["Bo"]}:
                    print(code)
        steps:
          - title: Work out what each loop variable holds
            text: |
              `items()` gives pairs such as `("Al", 7)`, so `k` is a name and `v` is a room. The result is keyed by room, which means `out[v]`.
          - title: See what the line above the blank provides
            text: |
              `old` is the list of names for this room so far. For a new room it is an empty list that is **not** in `out`, so the blank has to do an assignment.
          - title: Build the value to store
            text: |
              It must be a list of the old names and the new one. `old + [k]` is such a list, whereas `old.append(k)` gives back `None`.
          - title: Trace the room that comes up twice
            text: |
              For `"Al"`, `out[7]` becomes `[] + ["Al"]`. For `"Cy"`, it becomes `["Al"] + ["Cy"]`, as wanted.
        takeaway: When you build on a default from `get`, you still have to assign the result to its key.
  - id: sets-and-sorting
    title: Sets and Sorting
    cards:
      - title: A set holds each item once
        text: |
          A **set** has no order and no repeats. `set([1, 2, 2])` is `{1, 2}`, and `s.add(x)` does nothing if `x` is already there. `x in s` tests membership.

          With `a = {1, 2, 3}` and `b = {3, 4}`, each of these makes a new set:

          | Code | Keeps what is in | Result |
          |---|---|---|
          | `a & b` | both | `{3}` |
          | `a - b` | `a` but not `b` | `{1, 2}` |
          | `b - a` | `b` but not `a` | `{4}` |

          Those are an **intersection** and two **differences**. The **union** `a | b` keeps everything: `{1, 2, 3, 4}`.
        figures:
          - alt: Two overlapping circles, a and b. 1 and 2 lie only in a, 3 lies in the overlap, and 4 lies only in b.
            diagram: |
              circle 0,0 2 blue
              circle 2.4,0 2 orange
              text -0.8,0.55 "1"
              text -0.8,-0.55 "2"
              text 1.2,0 "3"
              text 3.2,0 "4"
              text -2.2,1.5 "a" blue
              text 4.6,1.5 "b" orange
              height 120
      - title: Sort by a key
        text: |
          `sorted` accepts a **key function**. It calls that function on each item, and arranges the items by the results, smallest first. You get back the original items, not their keys.

          ```python
          pets = ["horse", "ox", "cat"]
          print(sorted(pets, key=len))
          # ['ox', 'cat', 'horse']
          ```

          The keys here are 5, 2 and 3. Adding `reverse=True` puts the largest key first. Either way, items with **equal keys keep their original order**. The list method `sort` takes the same two options.
      - title: Break ties with a tuple
        text: |
          Tuples are compared by their first items, and the second items matter only in a tie. So a key that returns a tuple sorts by several rules. Negating a number reverses just that rule.

          ```python
          pets = ["ox", "hen", "cat"]
          rule = lambda w: (-len(w), w)
          print(sorted(pets, key=rule))
          # ['cat', 'hen', 'ox']
          ```

          The keys are `(-2, "ox")`, `(-3, "hen")` and `(-3, "cat")`. Since −3 is less than −2, the longer words lead, and alphabetical order settles their tie.
    problems:
      - id: four-set-operations
        title: Four ways to combine two sets
        skill: 5
        variants:
          - {p: 1, q: 4, r: 6, s: 7}
          - {p: 2, q: 3, r: 5, s: 8}
        prompt: |
          Match each expression to the set that it makes.

          ```python
          a = {@{p}, @{q}, @{r}}
          b = {@{q}, @{r}, @{s}}
          ```
        match:
          - left: '`a & b`'
            right: '`{@{q}, @{r}}`'
            why: The intersection keeps only the items that both sets have.
          - left: '`a - b`'
            right: '`{@{p}}`'
            why: It starts from `a` and removes whatever is also in `b`.
          - left: '`b - a`'
            right: '`{@{s}}`'
            why: It starts from `b` instead, so a different item is left.
          - left: '`(a | b) - (a & b)`'
            right: '`{@{p}, @{s}}`'
            why: Everything, minus what is shared, leaves the items that are in just one set.
        run:
          python: |
            prompt
            for s in [a & b, a - b, b - a, (a | b) - (a & b)]:
                print("{" + ", ".join(map(str, sorted(s))) + "}")
        steps:
          - title: Sort the items by where they appear
            text: |
              @{q} and @{r} are in both sets, so they make up `a & b`. Each set also has one item of its own.
            figures:
              - alt: Two overlapping circles, a and b. @{p} lies only in a, @{q} and @{r} lie in the overlap, and @{s} lies only in b.
                diagram: |
                  circle 0,0 2 blue
                  circle 2.4,0 2 orange
                  text -0.8,0 "@{p}"
                  text 1.2,0.55 "@{q}"
                  text 1.2,-0.55 "@{r}"
                  text 3.2,0 "@{s}"
                  text -2.2,1.5 "a" blue
                  text 4.6,1.5 "b" orange
                  height 120
          - title: Take each difference from its left side
            text: |
              A difference removes the shared items from the set that is written first. From `a` that leaves `{@{p}}`, and from `b` it leaves `{@{s}}`.
          - title: Work out the parentheses in the last expression
            text: |
              The union `a | b` is `{@{p}, @{q}, @{r}, @{s}}`. Removing the shared @{q} and @{r} leaves `{@{p}, @{s}}`.
        takeaway: Split two sets into "only left", "both" and "only right", and each operator picks some of those parts.
      - id: second-on-the-board
        title: Sorting a scoreboard
        skill: 6
        variants:
          - {p: 52, q: 58, r: 47, s: 55, lo: Cy, lo2: Al, hi2: Di, hi: Bo}
          - {p: 61, q: 66, r: 63, s: 59, lo: Di, lo2: Al, hi2: Cy, hi: Bo}
          - {p: 44, q: 38, r: 41, s: 49, lo: Bo, lo2: Cy, hi2: Al, hi: Di}
        prompt: |
          Each tuple holds a player's name and score. Which name is printed?

          ```python
          data = [("Al", @{p}), ("Bo", @{q}),
                  ("Cy", @{r}), ("Di", @{s})]
          data.sort(key=lambda t: t[1],
                    reverse=True)
          print(data[1][0])
          ```
        choice:
          right: '`@{hi2}`'
          wrong:
            - text: '`@{lo2}`'
              why: That is second from the lowest score. `reverse=True` puts the highest first.
            - text: '`@{hi}`'
              why: That player has the top score and is at index 0. `data[1]` is the second record.
            - text: '`@{lo}`'
              why: That sorts from the lowest score and also counts from 1. This player ends up last.
        run:
          python: prompt
        steps:
          - title: Find the key of each record
            text: |
              The lambda receives one tuple at a time, and `t[1]` is its score. The keys are @{p}, @{q}, @{r} and @{s}.
          - title: Arrange the whole records by those keys
            text: |
              `reverse=True` puts the largest first, so the order is @{hi}, @{hi2}, @{lo2}, @{lo}.
          - title: Apply the two indexes
            text: |
              `data[1]` is the second record, `("@{hi2}", @{sort([p, q, r, s])[3]})`, and `[0]` takes the name from it.
        takeaway: The key function picks what to compare, and each record then moves as a whole.
      - id: new-visitors
        title: Comparing two days of visitors
        skill: 5
        kind: chain
        variants:
          - {mon: [3, 5, 3, 8], tue: [5, 9, 9, 2], k: 5, m: [3, 5, 8], t: [2, 5, 9], both: '5', u: [2, 3, 5, 8, 9]}
          - {mon: [1, 4, 4, 7], tue: [7, 1, 6, 6], k: 7, m: [1, 4, 7], t: [1, 6, 7], both: 1 and 7, u: [1, 4, 6, 7]}
          - {mon: [2, 6, 2, 9, 4], tue: [8, 4, 3, 8], k: 4, m: [2, 4, 6, 9], t: [3, 4, 8], both: '4', u: [2, 3, 4, 6, 8, 9]}
        prompt: |
          A gym logs a member's number at every visit. What does this report print?

          ```python
          mon = set(@{mon})
          tue = set(@{tue})
          tue.add(@{k})
          print(len(mon | tue))
          ```
        number:
          answer: count(u)
          slips:
            - value: count(m) + count(t)
              why: That adds the sizes of the two sets, which counts @{both} twice.
            - value: count(mon) + count(tue) + 1
              why: That counts every visit, as a list would. A set keeps each number only once.
            - value: count(m) + count(t) - count(u)
              why: That counts the members who came on both days, which is `mon & tue`.
        run:
          python: prompt
        steps:
          - title: Drop the repeats within each day
            text: |
              `set` keeps one of each number. So `mon` holds @{m}, and `tue` holds @{t}.
          - title: Check whether the added number is new
            text: |
              @{k} is already in `tue`, so `add` changes nothing.
          - title: Merge the two sets
            text: |
              `|` collects everyone who came on either day, with @{both} listed only once. That gives @{u}.
              $$@{count(m)} + @{count(t)} - @{count(m) + count(t) - count(u)} = @{count(u)}$$
        takeaway: A union counts each item once, however many times and in however many sets it appears.
      - id: ties-in-a-sort
        title: Words of equal length
        skill: 6
        variants:
          - {p: plum, q: apple, r: kiwi, s: fig, t: pear}
          - {p: wolf, q: camel, r: bear, s: yak, t: lion}
        prompt: |
          Put the words in the order in which they are printed.

          ```python
          words = ["@{p}", "@{q}", "@{r}",
                   "@{s}", "@{t}"]
          for w in sorted(words, key=len):
              print(w)
          ```
        order:
          - text: '`@{s}`'
            why: Its key, 3, is the smallest.
          - text: '`@{p}`'
            why: Of the three words whose key is 4, it is the earliest in the list.
          - text: '`@{r}`'
            why: It ties with `@{p}` and started behind it, so it stays behind it.
          - text: '`@{t}`'
            why: It was the last of the four-letter words to begin with.
          - text: '`@{q}`'
            why: Its key, 5, is the largest.
        run:
          python: prompt
        steps:
          - title: Replace each word with its key
            text: |
              The key is the length, so in list order Python sees 4, 5, 4, 3, 4. It does not compare the letters at all.
          - title: Place the words whose keys are unique
            text: |
              `@{s}` has the smallest key and goes first. `@{q}` has the largest and goes last.
          - title: Settle the three-way tie
            text: |
              Equal keys keep the order that they had in the list, not alphabetical order. That gives `@{p}`, `@{r}`, `@{t}`.
        takeaway: A sort looks only at the keys, and leaves tied items in their original order.
      - id: shopping-expression
        title: Working out what to buy
        skill: 5
        kind: chain
        prompt: |
          The sets `soup` and `pie` hold the ingredients of two recipes, and `home` holds what you already have. You will cook both. Which expression always gives exactly the ingredients that you must buy?
        choice:
          right: '`(soup | pie) - home`'
          wrong:
            - text: '`(soup & pie) - home`'
              why: Cooking "soup and pie" sounds like `&`, but that keeps only the ingredients that the recipes share.
            - text: '`home - (soup | pie)`'
              why: That subtracts the wrong way around, and gives the things at home that neither recipe uses.
            - text: '`soup | (pie - home)`'
              why: That checks only the pie against your supplies, so you would buy soup ingredients that you already have.
            - text: '`(soup | pie) & home`'
              why: That gives the ingredients that you need and already have, the very ones not to buy.
        run:
          python: |
            soup, pie, home = [{n for n in range(8) if n >> bit & 1} for bit in range(3)]
            wanted = {n for n in range(8) if (n in soup or n in pie) and n not in home}
            for code in ["(soup | pie) - home", "(soup & pie) - home", "home - (soup | pie)", "soup | (pie - home)", "(soup | pie) & home"]:
                if eval(code) == wanted:
                    print(code)
        steps:
          - title: Decide when a single ingredient is needed
            text: |
              It is needed if it is in the soup **or** in the pie, since one recipe is enough. That is the union, `soup | pie`.
          - title: Take away what you already have
            text: |
              `home` has to come off that whole set, so the union goes in parentheses on the left of the minus: `(soup | pie) - home`.
          - title: Try a small example
            text: |
              Say the soup needs leeks and salt, the pie needs flour and salt, and you have salt and rice. The union is leeks, flour and salt. Removing what you have leaves leeks and flour, as it should.
        takeaway: 'Ask what must be true of one item: "or" becomes `|`, "and" becomes `&`, and "but not" becomes `-`.'
      - id: league-table
        title: Ranking a league
        skill: 6
        kind: chain
        variants:
          - {lo: 4, hi: 7, p: 2, q: 9, r: 1, s: 5}
          - {lo: 3, hi: 6, p: 4, q: 8, r: 2, s: 7}
        prompt: |
          Each tuple holds a team's name, wins and fouls. Put the names in the order in which they are printed.

          ```python
          teams = [("Ants", @{lo}, @{p}),
                   ("Bees", @{hi}, @{q}),
                   ("Cubs", @{lo}, @{r}),
                   ("Elks", @{hi}, @{s})]
          rule = lambda t: (-t[1], t[2])
          for t in sorted(teams, key=rule):
              print(t[0])
          ```
        order:
          - text: '`Elks`'
            why: Its key starts with the lowest number, −@{hi}, and has the smaller second part of the two that do.
          - text: '`Bees`'
            why: It ties with the Elks on wins, but has @{q} fouls to their @{s}.
          - text: '`Cubs`'
            why: Having the fewest fouls helps it only among the teams with @{lo} wins.
          - text: '`Ants`'
            why: It ties with the Cubs on wins and has more fouls.
        run:
          python: prompt
        steps:
          - title: Write down the key of each team
            text: |
              The lambda negates the wins and leaves the fouls as they are.

              | Team | Key |
              |---|---|
              | Ants | `(-@{lo}, @{p})` |
              | Bees | `(-@{hi}, @{q})` |
              | Cubs | `(-@{lo}, @{r})` |
              | Elks | `(-@{hi}, @{s})` |
          - title: Sort by the first part of the key
            text: |
              The smallest key leads, and −@{hi} is less than −@{lo}. So the Bees and the Elks, with more wins, are ahead of the other two.
          - title: Use the second part within each tie
            text: |
              The fouls are not negated, so fewer comes first. The Elks go ahead of the Bees, and the Cubs go ahead of the Ants.
        takeaway: A tuple key sorts by its first part and breaks ties with the next, and a minus sign reverses just one part.
