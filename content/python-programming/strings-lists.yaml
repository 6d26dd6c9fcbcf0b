skills:
  - Read indexes and slices, with negative positions and steps
  - Predict what split, join, strip and replace give
  - Follow a list through append, insert, pop and sort
  - Tell a second name for a list from a copy of it
  - Read and change the items of a nested list
  - Work out a list comprehension with a filter
lessons:
  - id: slicing-and-shaping-text
    title: Slicing and Shaping Text
    cards:
      - title: Positions start at zero
        text: |
          Each character of a string has a position, its **index**, counted from 0. Negative indexes count back from the end, starting at −1. `len()` gives the number of characters.

          ```python
          s = "python"
          print(s[0], s[-1])  # p n
          print(len(s))       # 6
          ```

          The last index is one less than the length, so `s[6]` stops the program with an `IndexError`.
        figures:
          - alt: The letters p, y, t, h, o, n in six boxes, numbered 0 to 5 above and −6 to −1 below.
            diagram: |
              rect 0,0 1,1 "p"
              rect 1,0 2,1 "y"
              rect 2,0 3,1 "t"
              rect 3,0 4,1 "h"
              rect 4,0 5,1 "o"
              rect 5,0 6,1 "n"
              text 0.5,1.35 "0" blue
              text 1.5,1.35 "1" blue
              text 2.5,1.35 "2" blue
              text 3.5,1.35 "3" blue
              text 4.5,1.35 "4" blue
              text 5.5,1.35 "5" blue
              text 0.5,-0.35 "−6" orange
              text 1.5,-0.35 "−5" orange
              text 2.5,-0.35 "−4" orange
              text 3.5,-0.35 "−3" orange
              text 4.5,-0.35 "−2" orange
              text 5.5,-0.35 "−1" orange
              height 100
      - title: A slice takes a stretch
        text: |
          The **slice** `s[start:stop:step]` picks indexes as `range` does: the start is included and the stop is not. Leave out an end to go all the way to that end. A negative step walks from right to left.

          With `s = "python"`:

          | Slice | Indexes | Result |
          |---|---|---|
          | `s[1:4]` | 1, 2, 3 | `"yth"` |
          | `s[:2]` | 0, 1 | `"py"` |
          | `s[-2:]` | 4, 5 | `"on"` |
          | `s[::2]` | 0, 2, 4 | `"pto"` |
          | `s[3:0:-1]` | 3, 2, 1 | `"hty"` |
      - title: Methods make new strings
        text: |
          A **method** is a function that you call on a value, with a dot. `strip()` removes spaces and line breaks from **both ends**, or removes another character if you pass it one. `replace(old, new)` swaps **every** match.

          ```python
          s = "*a*b*"
          t = s.strip("*")
          u = s.replace("*", "+")
          print(t)  # a*b
          print(u)  # +a+b+
          print(s)  # *a*b*
          ```

          A string can never be changed in place. These methods return a new one, which is lost unless you store or use it.
      - title: Split apart, join together
        text: |
          `split(sep)` cuts a string at every separator and drops the separators. It gives a **list** of strings, which you can index, slice and measure just like a string. Two separators in a row have an empty string between them, and a separator at either end leaves one there too.

          `glue.join(parts)` goes the other way, putting the glue **between** the parts.

          ```python
          parts = "9:45:10".split(":")
          print(parts)  # ['9', '45', '10']
          text = "-".join(parts)
          print(text)   # 9-45-10
          ```

          With no argument, `split()` cuts at each run of spaces or line breaks, which separates a sentence into words.
    problems:
      - id: four-slices
        title: Four slices of one word
        skill: 1
        variants:
          - {w: planet}
          - {w: garden}
          - {w: monkey}
        prompt: |
          After `s = "@{w}"`, match each slice to the text that it gives.
        match:
          - left: '`s[:3]`'
            right: '`@{w[1:3]}`'
            why: It runs from the beginning and stops before index 3.
          - left: '`s[1:3]`'
            right: '`@{w[2:3]}`'
            why: Index 1 is the second letter, and index 3 is left out.
          - left: '`s[-3:]`'
            right: '`@{w[4:6]}`'
            why: It starts three from the end and runs all the way.
          - left: '`s[-3:-1]`'
            right: '`@{w[4:5]}`'
            why: The stop, −1, is the last letter, and a stop is never included.
        run:
          python: |
            s = "@{w}"
            print(s[:3], s[1:3], s[-3:], s[-3:-1], sep="\n")
        steps:
          - title: Number the letters from both ends
            text: |
              From the left, indexes 0, 1 and 2 are `@{w[1]}`, `@{w[2]}` and `@{w[3]}`. The other three, `@{w[4]}`, `@{w[5]}` and `@{w[6]}`, are −3, −2 and −1.
          - title: Take the slices that stop at index 3
            text: |
              Both end with index 2. With no start, `s[:3]` begins at 0 and gives `@{w[1:3]}`. `s[1:3]` begins one later and gives `@{w[2:3]}`.
          - title: Take the slices that start near the end
            text: |
              With no stop, `s[-3:]` keeps everything through the last letter, `@{w[4:6]}`. A stop of −1 ends just before that letter, leaving `@{w[4:5]}`.
        takeaway: A slice leaves out its stop, so omit the stop when you want the last character too.
      - id: cleaning-a-tag
        title: Cleaning up a tag
        skill: 2
        variants:
          - {a: ice, b: tea}
          - {a: red, b: fox}
          - {a: new, b: map}
        prompt: |
          What does `tag` look like when it is printed?

          ```python
          tag = "--@{a}-@{b}-"
          tag = tag.strip("-")
          tag.replace("-", "+")
          print(tag)
          ```
        choice:
          right: '`@{a}-@{b}`'
          wrong:
            - text: '`@{a}+@{b}`'
              why: '`replace` does make that string, but nothing stores it, so `tag` is unchanged.'
            - text: '`@{a}@{b}`'
              why: That strips the dash in the middle too. `strip` works only on the two ends.
            - text: '`-@{a}-@{b}`'
              why: That takes one dash from each end. `strip` keeps going until it meets a different character.
            - text: '`--@{a}-@{b}-`'
              why: The original string never changes, but line 2 gives the name `tag` to the stripped one.
        run:
          python: prompt
        steps:
          - title: Work inward from both ends
            text: |
              `strip("-")` removes both dashes on the left and the one on the right. It stops at the first letter on each side, so the middle dash is safe.
          - title: Check whether that result is kept
            text: |
              Line 2 begins with `tag =`, so `tag` now names `"@{a}-@{b}"`.
          - title: Check the same for the next line
            text: |
              `replace` builds `"@{a}+@{b}"` as a new string, but line 3 does not assign it to anything. The program prints `@{a}-@{b}`.
        takeaway: A string method returns a new string, so it has no lasting effect unless you assign the result.
      - id: shortening-a-path
        title: Shortening a path
        skill: 2
        kind: chain
        variants:
          - {a: home, b: ana, c: pics, d: cat}
          - {a: shop, b: toys, c: cars, d: red}
          - {a: docs, b: work, c: may, d: plan}
        prompt: |
          What label does this code make from the path?

          ```python
          path = "@{a}/@{b}/@{c}/@{d}"
          parts = path.split("/")
          print(">".join(parts[1:-1]))
          ```
        choice:
          right: '`@{b}>@{c}`'
          wrong:
            - text: '`@{b}>@{c}>@{d}`'
              why: That includes the item at −1, but it is the slice's stop, so it is left out.
            - text: '`@{a}>@{b}>@{c}`'
              why: That counts from 1. Index 1 is the second part, `@{b}`.
            - text: '`@{b}>@{c}>`'
              why: That puts the glue after every part. `join` puts it only between parts.
            - text: '`@{a[2:4]}>@{b}>@{c}>@{d[1:(count(d) - 1)]}`'
              why: That trims one character from each end. `parts` is a list, so the slice drops whole items.
        run:
          python: prompt
        steps:
          - title: Write out the list that split makes
            text: |
              Cutting at the three slashes gives four strings: `@{a}`, `@{b}`, `@{c}` and `@{d}`. The slashes are gone.
          - title: Slice the list
            text: |
              `[1:-1]` starts at the second item and stops before the last. That keeps `@{b}` and `@{c}`.
          - title: Glue the remaining items together
            text: |
              Two items have one gap between them, so there is a single `>`, giving `@{b}>@{c}`.
        takeaway: After `split`, indexes and slices count whole pieces, not characters.
      - id: counting-fields
        title: Counting the fields in a row
        skill: 2
        kind: chain
        variants:
          - {row: '4;7,,2;9', fixed: '4,7,,2,9', commas: 2, semis: 2, full: 4}
          - {row: '8,;5;;1,3', fixed: '8,,5,,1,3', commas: 2, semis: 3, full: 4}
          - {row: '6;;2,0;,5;', fixed: '6,,2,0,,5,', commas: 2, semis: 4, full: 4}
        let:
          cuts: commas + semis
        prompt: |
          This row of data mixes two separators and has some gaps. What number is printed?

          ```python
          row = "@{row}"
          row = row.replace(";", ",")
          print(len(row.split(",")))
          ```
        number:
          answer: cuts + 1
          slips:
            - value: full
              why: That counts only the pieces that hold a digit. `split(",")` keeps empty pieces too.
            - value: commas + 1
              why: That cuts only at the original commas. Line 2 has turned every semicolon into a comma as well.
        run:
          python: prompt
        steps:
          - title: Rewrite the row after the replacement
            text: |
              `replace` changes all @{semis} semicolons, not just the first, so `row` becomes `"@{fixed}"`.
          - title: Count the places where it is cut
            text: |
              There are now @{cuts} commas, and `split(",")` cuts at each one, even where two sit side by side.
          - title: Turn cuts into pieces
            text: |
              Each cut adds one piece to the one that you start with.
              $$1 + @{cuts} = @{cuts + 1}$$
              The list holds @{full} digits and @{plural(cuts + 1 - full, "empty string")}, and `len` counts them all.
        takeaway: Splitting at a given separator always makes one more piece than there are separators, even if some are empty.
      - id: backward-slice
        title: A slice that walks backward
        skill: 1
        kind: chain
        variants:
          - {w: keyboard}
          - {w: computer}
          - {w: dinosaur}
        prompt: |
          Which letters does this slice pick out?

          ```python
          s = "@{w}"
          print(s[-2:0:-2])
          ```
        choice:
          right: '`@{w[7]}@{w[5]}@{w[3]}`'
          wrong:
            - text: '`@{w[7]}@{w[5]}@{w[3]}@{w[1]}`'
              why: That includes index 0. The stop is left out when walking backward too.
            - text: '`@{w[3]}@{w[5]}@{w[7]}`'
              why: Those are the right letters, but a slice keeps them in the order that it visits them, here right to left.
            - text: '`@{w[6]}@{w[4]}@{w[2]}`'
              why: That counts back from the end starting at 0. The last letter is −1, so −2 is `@{w[7]}`.
            - text: '`@{w[8]}@{w[6]}@{w[4]}@{w[2]}`'
              why: That starts at the last letter, which is index −1, not −2.
        run:
          python: prompt
        steps:
          - title: Turn the start into an ordinary index
            text: |
              The word has 8 letters, so index −2 is the same place as index $8 - 2 = 6$, the letter `@{w[7]}`.
          - title: List the indexes that the step visits
            text: |
              A step of −2 moves left two at a time: 6, 4, 2. The next would be 0, but that is the stop, so it is not taken.
          - title: Collect the letters in that order
            text: |
              Index 6 is `@{w[7]}`, index 4 is `@{w[5]}` and index 2 is `@{w[3]}`, which spells `@{w[7]}@{w[5]}@{w[3]}`.
        takeaway: For a tricky slice, list the indexes that it visits before you look up any characters.
      - id: delete-one-character
        title: Cutting out one character
        skill: 1
        kind: chain
        prompt: |
          A text editor needs a copy of the string `s` without the one character at index `i`. Which expression works for **every** string, and every `i` from 0 to the last index?
        choice:
          right: '`s[:i] + s[i + 1:]`'
          wrong:
            - text: '`s[:i] + s[i:]`'
              why: The first slice leaves out index `i`, but the second starts with it, so nothing is removed.
            - text: '`s[:i - 1] + s[i + 1:]`'
              why: A stop is already left out, so stopping at `i - 1` also loses the character before the target.
            - text: '`s.replace(s[i], "")`'
              why: That removes every copy of the character. In `"hello"` with `i` at 2, both `l`s would go.
            - text: '`s.strip(s[i])`'
              why: '`strip` works only at the ends, so it cannot remove a character from the middle.'
        run:
          python: |
            def wanted(s, i):
                letters = list(s)
                del letters[i]
                return "".join(letters)
            for code in ["s[:i] + s[i + 1:]", "s[:i] + s[i:]", "s[:i - 1] + s[i + 1:]", 's.replace(s[i], "")', "s.strip(s[i])"]:
                if all(eval(code, {"s": s, "i": i}) == wanted(s, i) for s in ["hello", "a", "level"] for i in range(len(s))):
                    print(code)
        steps:
          - title: Choose a test word with a repeated letter
            text: |
              Take `"hello"` with `i` at 2, which should give `"helo"`. The two `l`s look alike, so the cut has to go by position, not by character.
          - title: Slice off the part before the target
            text: |
              A slice ends before its stop, so `s[:i]` is everything ahead of index `i`. Here that is `"he"`.
          - title: Add the part after the target
            text: |
              A slice includes its start, so the rest has to begin at `i + 1`. Here `s[i + 1:]` is `"lo"`, and joining the parts gives `"helo"`.
        takeaway: '`s[:i]` and `s[i:]` divide a string with no gap, so move the second start along by one to drop a character.'
  - id: changing-lists
    title: Changing and Sharing Lists
    cards:
      - title: A list can change in place
        text: |
          A **list** holds items in order, indexed from 0. Unlike a string, it can be changed. `append` adds an item at the end. `insert` puts one at an index and shifts the rest right. `pop` removes the item at an index, or the last item if you give none, and returns it.

          Starting from `a = [5, 8]`:

          | Line | `a` afterward |
          |---|---|
          | `a.append(2)` | `[5, 8, 2]` |
          | `a.insert(1, 7)` | `[5, 7, 8, 2]` |
          | `a.pop(0)` | `[7, 8, 2]` |
          | `a[1] = 4` | `[7, 4, 2]` |
      - title: Two ways to sort
        text: |
          `a.sort()` rearranges the list itself, smallest first. `sorted(a)` leaves the list alone and returns a new, sorted one, so use it when you still need the original order.

          ```python
          a = [3, 1, 2]
          b = sorted(a)
          print(a)  # [3, 1, 2]
          print(b)  # [1, 2, 3]
          a.sort()
          print(a)  # [1, 2, 3]
          ```

          `sort`, `append` and `insert` do their work in place and return `None`. Call them on a line of their own, with no assignment.
      - title: Two names, one list
        text: |
          `b = a` copies nothing. It makes an **alias**, a second name for the same list, so a change made through either name shows through both. Passing a list to a function makes the parameter an alias too.

          ```python
          a = [1, 2]
          b = a
          c = a.copy()
          b.append(3)
          ```

          `a.copy()`, the slice `a[:]` and a sum such as `a + [9]` each build a **new** list. Assigning to a name with `=` moves only that name, and leaves the list that it used to name as it was.
        figures:
          - alt: The names a and b both point to one list holding 1, 2, 3. The name c points to a separate list holding 1, 2.
            graph: |
              digraph {
                node [shape=plain]; a; b; c
                node [shape=box]
                one [label="[1, 2, 3]", color=blue, style=filled]; two [label="[1, 2]", color=orange, style=filled]
                a -> one; b -> one; c -> two
              }
    problems:
      - id: three-list-edits
        title: Three edits to a list
        skill: 3
        variants:
          - {a: 4, b: 7, c: 9, d: 5, k: 8}
          - {a: 6, b: 3, c: 8, d: 9, k: 4}
          - {a: 5, b: 9, c: 4, d: 7, k: 6}
        prompt: |
          What does the list hold after these three edits?

          ```python
          line = [@{a}, @{b}, @{c}]
          line.append(@{d})
          line.insert(1, @{k})
          line.pop(2)
          print(line)
          ```
        choice:
          right: '`@{[a, k, c, d]}`'
          wrong:
            - text: '`@{[a, k, b, d]}`'
              why: That pops the item that was at index 2 to begin with. The insertion has shifted @{b} into that place.
            - text: '`@{[a, k, d]}`'
              why: That makes `insert` overwrite the @{b}. It pushes items along and removes nothing.
            - text: '`@{[k, b, c, d]}`'
              why: That counts positions from 1. Index 1 is the second place, and index 2 is the third.
            - text: '`@{[a, k, b]}`'
              why: That removes two items from the end. The 2 in `pop(2)` is an index, not a count.
        run:
          python: prompt
        steps:
          - title: Rewrite the list after the first edit
            text: |
              `append` adds at the end, giving `@{[a, b, c, d]}`.
          - title: Make room for the inserted item
            text: |
              @{k} takes index 1, the second place, and everything from @{b} onward moves right: `@{[a, k, b, c, d]}`.
          - title: Count the indexes again before popping
            text: |
              Indexes 0, 1 and 2 now hold @{a}, @{k} and @{b}. So `pop(2)` removes the @{b} and leaves `@{[a, k, c, d]}`.
        takeaway: Inserting or removing an item renumbers everything after it, so rewrite the list after each edit.
      - id: storing-a-sort
        title: Storing the result of a sort
        skill: 3
        variants:
          - {xs: [7, 2, 5]}
          - {xs: [4, 9, 1]}
          - {xs: [8, 3, 6]}
        prompt: |
          Which two lines does this program print?

          ```python
          times = @{xs}
          ranked = times.sort()
          print(times)
          print(ranked)
          ```
        choice:
          right: '`@{sort(xs)}` then `None`'
          wrong:
            - text: '`@{xs}` then `@{sort(xs)}`'
              why: That is how `sorted(times)` behaves. The `sort` method changes the list itself.
            - text: '`@{sort(xs)}` then `@{sort(xs)}`'
              why: The list is sorted, but `sort` does not return it, so `ranked` is not a list at all.
            - text: '`@{xs}` then `None`'
              why: Returning `None` does not mean that nothing happened. `sort` has already rearranged `times`.
        run:
          python: prompt
        steps:
          - title: Ask what the method does to the list
            text: |
              `sort` works in place, so `times` itself is rearranged into `@{sort(xs)}`.
          - title: Ask what the method gives back
            text: |
              Its whole job is that change, so it returns `None`. That is what the assignment stores in `ranked`.
          - title: Print both, and find the alternative
            text: |
              The output is `@{sort(xs)}` and then `None`. To keep the original order and get a sorted list as well, write `ranked = sorted(times)`.
        takeaway: '`sort` changes the list and returns `None`, while `sorted` returns a new list.'
      - id: alias-and-slice
        title: Three names for a cart
        skill: 4
        variants:
          - {p: 3, q: 5, r: 10, s: 40}
          - {p: 2, q: 7, r: 20, s: 50}
          - {p: 6, q: 1, r: 30, s: 9}
        prompt: |
          `sum` adds up the items of a list. What total is printed?

          ```python
          cart = [@{p}, @{q}]
          mine = cart
          yours = cart[:]
          mine.append(@{r})
          yours.append(@{s})
          print(sum(cart))
          ```
        number:
          answer: p + q + r
          slips:
            - value: p + q
              why: That treats `mine = cart` as a copy. It is the same list, so the @{r} lands in `cart`.
            - value: p + q + r + s
              why: That treats `yours` as the same list too, but a slice builds a new one.
        run:
          python: prompt
        steps:
          - title: Count the lists that are created
            text: |
              Line 1 makes one list, and the slice on line 3 makes a second. Line 2 makes none: it gives the first list another name.
          - title: Send each new item to its list
            text: |
              The @{r} joins the list that `mine` shares with `cart`. The @{s} joins the copy.
            figures:
              - alt: The names cart and mine point to one list holding @{p}, @{q}, @{r}. The name yours points to another holding @{p}, @{q}, @{s}.
                graph: |
                  digraph {
                    node [shape=plain]; cart; mine; yours
                    node [shape=box]
                    one [label="[@{p}, @{q}, @{r}]", color=blue, style=filled]; two [label="[@{p}, @{q}, @{s}]", color=orange, style=filled]
                    cart -> one; mine -> one; yours -> two
                  }
          - title: Add up the list that is asked for
            text: |
              No line says `cart.append`, yet `cart` now has three items.
              $$@{p} + @{q} + @{r} = @{p + q + r}$$
        takeaway: Plain assignment shares a list, while a slice makes a separate one.
      - id: plan-the-edits
        title: Planning four edits
        skill: 3
        kind: chain
        prompt: |
          A list starts as `a = [6, 2, 8]`. Order these four lines so that it ends as `[2, 9, 4, 6]`.
        order:
          - text: '`a.append(4)`'
            why: The 4 arrives at the end of the list, so it needs the sort to move it ahead of the 6.
          - text: '`a.sort()`'
            why: With the 4 added, sorting gives `[2, 4, 6, 8]`.
          - text: '`a.pop(3)`'
            why: The unwanted 8 is at index 3 now, and would move if anything were inserted before it.
          - text: '`a.insert(1, 9)`'
            why: The 9 is out of order in the target, so it goes in after the sort, once the 8 is gone.
        run:
          python: |
            from itertools import permutations
            for lines in permutations(["a.sort()", "a.pop(3)", "a.insert(1, 9)", "a.append(4)"]):
                v = {"a": [6, 2, 8]}
                try:
                    exec("\n".join(lines), v)
                except IndexError:
                    continue
                if v["a"] == [2, 9, 4, 6]:
                    print("\n".join(lines))
        steps:
          - title: Decide which new items went through the sort
            text: |
              In the target, 2, 4 and 6 are in order but the 9 is not. So the 4 is appended before the sort, and the 9 is inserted after it.
          - title: Find the moment when the pop hits the right item
            text: |
              The item that has to go is the 8, and `pop(3)` removes whatever is fourth. The 8 is fourth just after the sort. Once the 9 is in, the 6 would be fourth instead.
          - title: Trace the whole plan
            text: |
              The last row matches the target.

              | Line | `a` afterward |
              |---|---|
              | `append(4)` | `[6, 2, 8, 4]` |
              | `sort()` | `[2, 4, 6, 8]` |
              | `pop(3)` | `[2, 4, 6]` |
              | `insert(1, 9)` | `[2, 9, 4, 6]` |
        takeaway: An index names a place, not an item, so the same `pop` removes different things at different moments.
      - id: popping-in-a-loop
        title: Popping inside a loop
        skill: 3
        kind: chain
        variants:
          - {xs: [5, 1, 8, 2, 7, 4]}
          - {xs: [3, 9, 2, 6, 1, 8]}
          - {xs: [4, 7, 9, 5, 3, 2]}
        prompt: |
          A card game deals three cards from this deck. What total does it print?

          ```python
          deck = @{xs}
          total = 0
          for i in range(3):
              total += deck.pop(i)
          print(total)
          ```
        number:
          answer: xs[1] + xs[3] + xs[5]
          slips:
            - value: xs[1] + xs[2] + xs[3]
              why: That takes indexes 0, 1 and 2 of the original deck. Each `pop` shifts the remaining cards left before the next one.
            - value: xs[4] + xs[5] + xs[6]
              why: That pops from the end, as `pop()` does with no argument. Here `i` says which index to remove.
        run:
          python: prompt
        steps:
          - title: Note the two things that each pop does
            text: |
              It returns the card at index `i`, which is added to `total`. It also closes the gap, so every later card moves one place left.
          - title: Rewrite the deck after every pass
            text: |
              The index moves right while the cards move left, so every other card is passed over.

              | `i` | Popped | Deck afterward |
              |---|---|---|
              | 0 | @{xs[1]} | `@{xs[2:6]}` |
              | 1 | @{xs[3]} | `@{[xs[2], xs[4], xs[5], xs[6]]}` |
              | 2 | @{xs[5]} | `@{[xs[2], xs[4], xs[6]]}` |
          - title: Add the cards that came out
            text: |
              These are not the top three cards, which would take `pop(0)` every time.
              $$@{xs[1]} + @{xs[3]} + @{xs[5]} = @{xs[1] + xs[3] + xs[5]}$$
        takeaway: Removing items while an index moves forward makes a loop skip over some of them.
      - id: list-in-a-function
        title: A list passed to a function
        skill: 4
        kind: chain
        variants:
          - {a: 1, b: 2, c: 3, d: 4}
          - {a: 9, b: 5, c: 7, d: 2}
          - {a: 6, b: 8, c: 1, d: 3}
        prompt: |
          What is in `data` after the call?

          ```python
          def grow(items):
              items.append(@{b})
              items = items + [@{c}]
              items.append(@{d})

          data = [@{a}]
          grow(data)
          print(data)
          ```
        choice:
          right: '`@{[a, b]}`'
          wrong:
            - text: '`[@{a}]`'
              why: That gives the function a copy. `items` starts as another name for the caller's list, so the first `append` reaches it.
            - text: '`@{[a, b, c, d]}`'
              why: That is the function's own list at the end. `+` built a new list, and `data` still names the old one.
            - text: '`@{[a, b, d]}`'
              why: That sends the last `append` to the caller's list, but by then `items` names the new one.
        run:
          python: prompt
        steps:
          - title: See what the parameter names at the start
            text: |
              A call does not copy its argument, so `items` and `data` are one list. Appending @{b} makes it `@{[a, b]}`.
          - title: Find the line where the two names part
            text: |
              `items + [@{c}]` builds a new list, and `=` moves the local name `items` onto it. `data` stays with the old list.
          - title: Follow the last append
            text: |
              The @{d} goes into the new list, which is dropped when the call ends. So `data` is printed as `@{[a, b]}`.
            figures:
              - alt: The name data points to a list holding @{a}, @{b}. The name items points to a separate list holding @{a}, @{b}, @{c}, @{d}.
                graph: |
                  digraph {
                    node [shape=plain]; data; items
                    node [shape=box]
                    one [label="[@{a}, @{b}]", color=blue, style=filled]; two [label="[@{a}, @{b}, @{c}, @{d}]", color=orange, style=filled]
                    data -> one; items -> two
                  }
        takeaway: A function can change its caller's list through a parameter, until it assigns that name to a different list.
  - id: grids-and-comprehensions
    title: Grids and Comprehensions
    cards:
      - title: A list of lists is a grid
        text: |
          A list can hold other lists. Read `g[r][c]` from left to right: `g[r]` picks a whole **row**, and `[c]` then picks an item from it.

          ```python
          g = [[1, 2, 3],
               [4, 5, 6]]
          print(g[1])     # [4, 5, 6]
          print(g[1][0])  # 4
          g[0][2] = 9     # replaces the 3
          ```

          `len(g)` counts the rows, so it is 2. A `for` loop can walk through any list, and `for row in g:` gives one whole row on each pass.
      - title: Rows can be shared
        text: |
          The outer list only refers to its rows. Copying it, or repeating it with `*`, makes a new outer list that refers to the **same rows**.

          ```python
          row = [0, 0]
          g = [row, row]
          g[0][0] = 7
          print(g)  # [[7, 0], [7, 0]]
          g[0] = [1, 1]
          print(g)  # [[1, 1], [7, 0]]
          ```

          With two indexes, an assignment changes a row, and that shows wherever the row appears. With one index, it only puts a different row in that slot.
      - title: Build a list in one line
        text: |
          A **list comprehension** makes a new list from an old one. Read it from the middle. The `for` part takes each item in turn, the `if` part decides whether to keep it, and the expression at the front says what to store for it.

          ```python
          a = [4, 1, 6]
          b = [n * 10 for n in a if n > 2]
          print(b)  # [40, 60]
          ```

          The filter tests the **original** item. The 1 is dropped, even though ten times 1 would pass.
    problems:
      - id: reading-a-grid
        title: Reading from a grid
        skill: 5
        variants:
          - {p: [5, 8, 1], q: [7, 4, 9]}
          - {p: [6, 9, 4], q: [1, 8, 5]}
          - {p: [9, 7, 6], q: [5, 1, 8]}
        prompt: |
          Match each expression to its value for this grid.

          ```python
          g = [@{p},
               @{q}]
          ```
        match:
          - left: '`g[0][1]`'
            right: '`@{p[2]}`'
            why: Row 0 is the top row, and index 1 is its middle item.
          - left: '`g[1][0]`'
            right: '`@{q[1]}`'
            why: Row 1 is the bottom row, and index 0 is its first item.
          - left: '`g[-1][-2]`'
            right: '`@{q[2]}`'
            why: Row −1 is the last row, and −2 is its second item from the end.
          - left: '`len(g)`'
            right: '`2`'
            why: The outer list has two items, each of them a whole row.
        run:
          python: |
            prompt
            print(g[0][1], g[1][0], g[-1][-2], len(g), sep="\n")
        steps:
          - title: Find the items of the outer list
            text: |
              `g` holds two rows, not six numbers, so `len(g)` is `2`.
          - title: Use the first index to choose a row
            text: |
              `g[0]` is `@{p}`. The other row, `@{q}`, is both `g[1]` and `g[-1]`.
          - title: Use the second index within that row
            text: |
              Index 1 of the top row is `@{p[2]}`. In the bottom row, index 0 is `@{q[1]}` and index −2 is `@{q[2]}`.
        takeaway: In `g[r][c]`, the first index chooses the row and the second chooses the item within it.
      - id: filter-then-change
        title: Filtering and changing at once
        skill: 6
        variants:
          - {p: 9, q: 3, k: 5, r: 6, d: 4}
          - {p: 12, q: 6, k: 7, r: 8, d: 3}
          - {p: 8, q: 2, k: 4, r: 5, d: 5}
        prompt: |
          Which list does this comprehension build?

          ```python
          a = @{[p, q, k, r]}
          b = [n + @{d} for n in a if n > @{k}]
          print(b)
          ```
        choice:
          right: '`@{[p + d, r + d]}`'
          wrong:
            - text: '`@{[p + d, q + d, k + d, r + d]}`'
              why: That adds @{d} first and tests the result. The filter looks at the original `n`.
            - text: '`@{[p + d, q, k, r + d]}`'
              why: That keeps the items that fail, unchanged. A filter leaves them out altogether.
            - text: '`@{[p, r]}`'
              why: Those are the items that pass, but the list stores `n + @{d}` for each of them.
            - text: '`@{[p + d, k + d, r + d]}`'
              why: That lets @{k} through, but `@{k} > @{k}` is false.
        run:
          python: prompt
        steps:
          - title: Apply the filter to the original items
            text: |
              Although it is written last, `if n > @{k}` is checked before anything is added. @{p} and @{r} pass, while @{q} and @{k} do not.
          - title: Work out the front expression for the survivors
            text: |
              Only the two that passed reach `n + @{d}`, giving $@{p} + @{d} = @{p + d}$ and $@{r} + @{d} = @{r + d}$.
          - title: Collect the results
            text: |
              They keep their original order, and the dropped items leave no gaps: `@{[p + d, r + d]}`.
        takeaway: A comprehension tests each item first, and works out its front expression only for those that pass.
      - id: update-then-column
        title: Updating a grid and adding it up
        skill: 5
        kind: chain
        variants:
          - {p: [2, 7, 4], q: [5, 1, 9], r: [8, 3, 6]}
          - {p: [6, 2, 9], q: [4, 5, 8], r: [1, 7, 3]}
          - {p: [3, 8, 5], q: [7, 4, 1], r: [2, 9, 6]}
        prompt: |
          One cell of this grid is changed before the loop. What total is printed?

          ```python
          g = [@{p},
               @{q},
               @{r}]
          g[2][1] = g[1][2]
          total = 0
          for row in g:
              total += row[1]
          print(total)
          ```
        number:
          answer: p[2] + q[2] + q[3]
          slips:
            - value: p[2] + q[2] + r[2]
              why: That uses the old @{r[2]} in the bottom row. `g[2][1]` is that very cell, and it has been replaced by @{q[3]}.
            - value: sum(q)
              why: That adds up row 1. `row[1]` is one item from each row, so the loop goes down a column.
        run:
          python: prompt
        steps:
          - title: Locate the two cells in the assignment
            text: |
              The row comes first. `g[1][2]` is the end of the middle row, @{q[3]}. `g[2][1]` is the middle of the bottom row, which starts as @{r[2]}.
          - title: Make the change
            text: |
              Only the cell on the left of `=` changes, so the bottom row becomes `@{[r[1], q[3], r[3]]}`.
          - title: Take one item from each row
            text: |
              On each pass `row` is a whole row, and `row[1]` is its middle item. So the loop adds up the middle column.
              $$@{p[2]} + @{q[2]} + @{q[3]} = @{p[2] + q[2] + q[3]}$$
        takeaway: Using the same index in every row walks down one column of a grid.
      - id: indexes-of-rises
        title: A comprehension over positions
        skill: 6
        kind: chain
        variants:
          - {t: [12, 15, 11, 11, 14], u: 1, v: 4, tie: 3}
          - {t: [20, 18, 21, 25, 25], u: 2, v: 3, tie: 4}
          - {t: [16, 16, 19, 13, 17], u: 2, v: 4, tie: 1}
        prompt: |
          The list `t` holds five days of temperatures. What is printed?

          ```python
          t = @{t}
          up = [i for i in range(1, len(t))
                if t[i] > t[i - 1]]
          print(up)
          ```
        choice:
          right: '`@{[u, v]}`'
          wrong:
            - text: '`@{[t[u + 1], t[v + 1]]}`'
              why: Those are the temperatures `t[i]`. The expression at the front is just `i`, so the indexes are stored.
            - text: '`@{[u - 1, v - 1]}`'
              why: Those are the days before each rise, `i - 1`. The list stores `i`, the warmer day of each pair.
            - text: '`@{sort([u, v, tie])}`'
              why: That counts index @{tie}, where the temperature stays at @{t[tie]}. `>` needs a real rise.
            - text: '`@{[u + 1, v + 1]}`'
              why: That numbers the days from 1. The range starts at 1, but `t[1]` is still the second temperature.
        run:
          python: prompt
        steps:
          - title: List the values that the for part supplies
            text: |
              `len(t)` is 5, so `i` takes 1, 2, 3 and 4. These are indexes, and each has a day before it at `i - 1`.
          - title: Try the filter on each one
            text: |
              It keeps a day that is strictly warmer than the day before.

              | `i` | Test | Kept? |
              |---|---|---|
              | 1 | `@{t[2]} > @{t[1]}` | @{t[2] > t[1] ? "yes" : "no"} |
              | 2 | `@{t[3]} > @{t[2]}` | @{t[3] > t[2] ? "yes" : "no"} |
              | 3 | `@{t[4]} > @{t[3]}` | @{t[4] > t[3] ? "yes" : "no"} |
              | 4 | `@{t[5]} > @{t[4]}` | @{t[5] > t[4] ? "yes" : "no"} |
          - title: Check what is stored for a day that is kept
            text: |
              The temperatures appear only in the filter. The front expression is `i`, so the result is `@{[u, v]}`.
        takeaway: The filter decides which items get in, but only the front expression decides what is stored.
      - id: copy-of-a-grid
        title: Editing a copy of a grid
        skill: 5
        kind: chain
        variants:
          - {a: 1, b: 2, c: 3, d: 4, k: 9}
          - {a: 5, b: 6, c: 7, d: 8, k: 2}
          - {a: 4, b: 1, c: 9, d: 3, k: 7}
        prompt: |
          A game edits a copy of its board. What does the **original** look like afterward?

          ```python
          old = [[@{a}, @{b}], [@{c}, @{d}]]
          new = old.copy()
          new[0][1] = @{k}
          new[1] = [0, 0]
          print(old)
          ```
        choice:
          right: '`[[@{a}, @{k}], [@{c}, @{d}]]`'
          wrong:
            - text: '`[[@{a}, @{b}], [@{c}, @{d}]]`'
              why: That assumes the rows were copied too. `copy` duplicates only the outer list, so row 0 is shared.
            - text: '`[[@{a}, @{k}], [0, 0]]`'
              why: That treats `new` as an alias of `old`. The outer lists are separate, so replacing a whole row affects only `new`.
            - text: '`[[@{a}, @{b}], [0, 0]]`'
              why: That has the sharing backward. The rows are shared, and the outer lists are not.
        run:
          python: prompt
        steps:
          - title: Work out how much is really copied
            text: |
              `old.copy()` makes a second outer list, but its two slots refer to the same two rows as the slots of `old`.
          - title: Follow the assignment with two indexes
            text: |
              `new[0]` leads to the shared first row, and `[1] = @{k}` changes that row itself. Both boards now begin with `[@{a}, @{k}]`.
          - title: Follow the assignment with one index
            text: |
              `new[1] = [0, 0]` points a slot of `new` at a fresh row. The row `[@{c}, @{d}]` is not altered, and `old` still refers to it. Each arrow below is labeled with its slot.
            figures:
              - alt: Slot 0 of both old and new points to the row @{a}, @{k}. Slot 1 of old points to the row @{c}, @{d}, and slot 1 of new points to the row 0, 0.
                graph: |
                  digraph {
                    layout=neato; node [shape=box]
                    old [pos="0.55,0.9!"]; new [pos="1.65,0.9!"]
                    p [label="[@{c}, @{d}]", pos="0,0!"]
                    q [label="[@{a}, @{k}]", pos="1.1,0!", color=blue, style=filled]
                    r [label="[0, 0]", pos="2.2,0!"]
                    old -> p [label="1 "]; old -> q [label="0 "]; new -> q [label="0 "]; new -> r [label="1 "]
                  }
        takeaway: A copy of a nested list still shares its rows, so a change inside a row shows in both.
