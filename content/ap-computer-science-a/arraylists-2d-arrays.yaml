skills:
  - Convert among strings, primitive values and wrapper objects
  - Trace the ArrayList methods add, get, set, remove and size
  - Trace and repair loops that insert or remove list elements
  - Create a 2D array and use its rows, columns and lengths
  - Trace row-major and column-major traversals
  - Complete and debug algorithms on rows and columns
lessons:
  - id: wrappers-and-list-methods
    title: Wrappers and List Methods
    cards:
      - title: Numbers as objects and as text
        text: |
          An `ArrayList` holds only objects, so numbers go into the **wrapper classes** `Integer` and `Double`. Java **boxes** an `int` into an `Integer`, and a `double` into a `Double`, automatically. It does not box an `int` into a `Double`. In arithmetic, a wrapper is **unboxed** and behaves like its primitive type. Wrapper objects are immutable.

          Text is never converted to a number automatically. `Integer.parseInt("40")` returns the `int` 40, and `Double.parseDouble("40")` returns the `double` 40.0.
      - title: A list grows and shrinks
        text: |
          A new `ArrayList` is empty. Its indexes run from 0 to `size() - 1`.

          | Call | Effect | Returns |
          |---|---|---|
          | `add(x)` | appends | `true` |
          | `add(k, x)` | inserts | nothing |
          | `get(k)` | none | the element |
          | `set(k, x)` | replaces | the old element |
          | `remove(k)` | deletes | the old element |

          Inserting moves the elements from `k` on to the right, and removing moves the later ones to the left. Only `add` accepts an index equal to the size.
      - title: Rewrite the list after every call
        text: |
          An index refers to the list as it is **now**. Suppose that `w` is `[do, re, mi]`.

          ```java
          w.remove(0);     // [re, mi]
          w.add(1, "fa");  // [re, fa, mi]
          w.add(w.remove(0));
          ```

          When one call is an argument of another, the inner call runs first. It removes and returns `"re"`, which is then appended. The list ends as `[fa, mi, re]`.

          An `int` passed to `remove` is always an index, even in a list of integers.
    problems:
      - id: parse-then-combine
        title: Digits as text and as numbers
        skill: 1
        variants:
          - {a: 12, b: 5}
          - {a: 30, b: 4}
        prompt: |
          Match each expression to its value as Java prints it.

          ```java
          String s = "@{a}";
          Integer n = Integer.parseInt(s);
          Double d = Double.parseDouble(s);
          ```
        match:
          - left: '`s + @{b}`'
            right: '`@{a}@{b}`'
            why: Parsing did not change `s`, so the plus sign joins text.
          - left: '`n + @{b}`'
            right: '`@{a + b}`'
            why: The wrapper is unboxed to an `int` and added.
          - left: '`n / @{b}`'
            right: '`@{floor(a / b)}`'
            why: An unboxed `Integer` takes part in integer division.
          - left: '`d / @{b}`'
            right: '`@{a / b}`'
            why: The parsed value is a `double`, although the text had no decimal point.
        run:
          java: |
            prompt
            System.out.println(s + @{b});
            System.out.println(n + @{b});
            System.out.println(n / @{b});
            System.out.println(d / @{b});
        steps:
          - title: Note what each variable holds
            text: |
              `s` is still the text `"@{a}"`. `n` wraps the `int` `@{a}`, and `d` wraps the `double` `@{a}.0`.
          - title: Decide what each plus sign does
            text: |
              With a string it joins, giving `@{a}@{b}`. With an `Integer` it unboxes and adds, giving `@{a + b}`.
          - title: Divide as the unboxed types would
            text: |
              `@{a} / @{b}` drops its fraction and gives `@{floor(a / b)}`, while `@{a}.0 / @{b}` gives `@{a / b}`.
        takeaway: In arithmetic, a wrapper object follows the rules of the primitive type inside it.
      - id: insert-replace-remove
        title: Five calls on a list
        skill: 2
        variants:
          - {a: P, b: Q, c: R, d: S, f: T}
          - {a: J, b: K, c: L, d: M, f: N}
        prompt: |
          The `ArrayList<String>` `w` starts as `[@{a}, @{b}]`. What does it hold after this code runs?

          ```java
          w.add("@{c}");
          w.add(1, "@{d}");
          w.set(2, "@{f}");
          w.remove(0);
          w.add(w.size() - 1, "@{a}");
          ```
        choice:
          right: '`[@{d}, @{f}, @{a}, @{c}]`'
          wrong:
            - text: '`[@{d}, @{f}, @{c}, @{a}]`'
              why: That appends in the last line. Inserting at `size() - 1` puts the new element just before the last one.
            - text: '`[@{d}, @{b}, @{a}, @{f}]`'
              why: That replaces @{c}, which was at index 2 before the insertion. By then, @{b} has moved into that place.
            - text: '`[@{d}, @{f}, @{b}, @{a}, @{c}]`'
              why: That has `set` insert. It replaces an element and leaves the size unchanged.
        run:
          java: |
            var w = new ArrayList<>(List.of("@{a}", "@{b}"));
            prompt
            System.out.println(w);
        steps:
          - title: Apply the two forms of add
            text: |
              With one argument, it appends @{c}. With an index, it inserts @{d} and pushes the rest right, giving `[@{a}, @{d}, @{b}, @{c}]`.
          - title: Replace and remove with the new indexes
            text: |
              Index 2 now holds @{b}, which @{f} replaces. Removing index 0 leaves `[@{d}, @{f}, @{c}]`.
          - title: Work out the last index before inserting
            text: |
              The size is 3, so @{a} goes in at index 2 and @{c} moves right: `[@{d}, @{f}, @{a}, @{c}]`.
        takeaway: Every insertion or removal renumbers the elements after it.
      - id: boxing-that-compiles
        title: Moving values between two lists
        skill: 1
        prompt: |
          The list `ns` is an `ArrayList<Integer>`, and `ds` is an `ArrayList<Double>`. Which statement compiles?
        choice:
          right: '`ds.add(ns.get(0) / 2.0);`'
          wrong:
            - text: '`ns.add(ds.get(0) / 2);`'
              why: The quotient is a `double`, which cannot be boxed into an `Integer`.
            - text: '`ds.add(ns.get(0) + ".5");`'
              why: That builds a `String`. It would need `Double.parseDouble` to become a number.
            - text: '`int k = ns.get(0) * ds.get(0);`'
              why: Both values are unboxed, but their product is a `double` and needs a cast to go into an `int`.
        run:
          java: |
            for (String s : List.of("ds.add(ns.get(0) / 2.0);", "ns.add(ds.get(0) / 2);", "ds.add(ns.get(0) + \".5\");", "int k = ns.get(0) * ds.get(0);")) {
              try (var w = new FileWriter("T.java")) { w.write("import java.util.*; class T { ArrayList<Integer> ns; ArrayList<Double> ds; { " + s + " } }"); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: Replace each wrapper with its primitive type
            text: |
              In arithmetic, `ns.get(0)` acts as an `int` and `ds.get(0)` acts as a `double`.
          - title: Find the type of each whole expression
            text: |
              Both quotients and the product have a `double` operand, so each is a `double`. Joining `".5"` makes a `String`.
          - title: See which destination accepts its value
            text: |
              A `double` is boxed into a `Double`, so `ds.add(ns.get(0) / 2.0);` compiles. It fits neither an `Integer` nor an `int`.
        takeaway: Unbox, apply the usual type rules, and then check that the result matches the wrapper that the list holds.
      - id: remove-by-index
        title: Removing from a list of integers
        skill: 2
        variants:
          - {x: 7, y: 9, z: 4}
          - {x: 5, y: 8, z: 6}
          - {x: 9, y: 4, z: 8}
        prompt: |
          The `ArrayList<Integer>` `a` starts as `[2, @{x}, 1, @{y}, @{z}]`. What does this code print?

          ```java
          a.remove(1);
          a.remove(2);
          int sum = 0;
          for (int v : a) {
            sum += v;
          }
          System.out.print(sum);
          ```
        number:
          answer: 3 + z
          slips:
            - value: x + y + z
              why: That removes the values 1 and 2. An `int` argument to `remove` is an index.
            - value: 2 + y + z
              why: That removes the elements that began at indexes 1 and 2. The first removal shifts the later ones left.
        run:
          java: |
            var a = new ArrayList<>(List.of(2, @{x}, 1, @{y}, @{z}));
            prompt
        steps:
          - title: Decide what the argument of remove means
            text: |
              It is an index, so the first call deletes the @{x} and leaves `[2, 1, @{y}, @{z}]`.
          - title: Count again for the next removal
            text: |
              Index 2 now holds the @{y}. Deleting it leaves `[2, 1, @{z}]`.
          - title: Add the elements that remain
            text: |
              The loop unboxes each one: $2 + 1 + @{z} = @{3 + z}$.
        takeaway: Passing an `int` to `remove` picks a position, not a value.
      - id: calls-as-arguments
        title: Using the values that list methods return
        skill: 2
        kind: chain
        variants:
          - {p: 10, q: 20, r: 30, s: 40}
          - {p: 5, q: 6, r: 7, s: 8}
        prompt: |
          The `ArrayList<Integer>` `a` starts as `[@{p}, @{q}, @{r}, @{s}]`. What does it hold after this statement?

          ```java
          a.add(a.set(1, a.remove(0)));
          ```
        choice:
          right: '`[@{q}, @{p}, @{s}, @{r}]`'
          wrong:
            - text: '`[@{p}, @{r}, @{s}, @{q}]`'
              why: That has `set` replace the @{q}. The removal happens first, so index 1 holds the @{r} by then.
            - text: '`[@{q}, @{p}, @{s}, @{p}]`'
              why: That has `set` return the new element. It returns the one that was replaced.
            - text: '`[@{r}, @{q}, @{p}, @{s}]`'
              why: That puts the returned value at the front. With one argument, `add` appends.
        run:
          java: |
            var a = new ArrayList<>(List.of(@{p}, @{q}, @{r}, @{s}));
            prompt
            System.out.println(a);
        steps:
          - title: Run the innermost call
            text: |
              Arguments are evaluated before the call that needs them. `a.remove(0)` returns @{p} and leaves `[@{q}, @{r}, @{s}]`.
          - title: Pass its result outward
            text: |
              `a.set(1, @{p})` makes the list `[@{q}, @{p}, @{s}]` and returns the old element, @{r}.
          - title: Finish with the outer call
            text: |
              `a.add(@{r})` appends that value, giving `[@{q}, @{p}, @{s}, @{r}]`.
        takeaway: Both `set` and `remove` change the list and hand back the element that used to be there.
      - id: wrapper-taken-from-a-list
        title: Increasing a value taken from a list
        skill: 1
        kind: chain
        variants:
          - {p: 4, q: 9, d: 3}
          - {p: 6, q: 2, d: 5}
        prompt: |
          The `ArrayList<Integer>` `a` starts as `[@{p}, @{q}]`. What does it hold after this code runs?

          ```java
          ArrayList<Integer> b = a;
          Integer n = a.get(0);
          b.add(n);
          n += @{d};
          b.set(1, n);
          ```
        choice:
          right: '`[@{p}, @{p + d}, @{p}]`'
          wrong:
            - text: '`[@{p + d}, @{p + d}, @{p + d}]`'
              why: That has `+=` change the shared `Integer`. Wrappers are immutable, so `n` is pointed at a different object.
            - text: '`[@{p}, @{p + d}, @{p + d}]`'
              why: That lets the appended element follow the variable `n`. The list stored the reference that `n` held at the time.
            - text: '`[@{p}, @{q}]`'
              why: That treats `b` as a copy of the list. Both variables refer to the same one.
        run:
          java: |
            var a = new ArrayList<>(List.of(@{p}, @{q}));
            prompt
            System.out.println(a);
        steps:
          - title: Count the lists
            text: |
              `b = a` copies a reference, so there is only one. After `b.add(n)` it is `[@{p}, @{q}, @{p}]`.
          - title: Expand the compound assignment
            text: |
              `n += @{d}` unboxes @{p}, adds @{d}, and boxes @{p + d} as another `Integer` for `n`. The object in the list is untouched.
          - title: Apply the call that changes the list
            text: |
              `set` stores the new value at index 1, which gives `[@{p}, @{p + d}, @{p}]`.
        takeaway: An `Integer` never changes, so updating a number in a list takes a call to `set`.
  - id: changing-a-list-in-a-loop
    title: Changing a List in a Loop
    cards:
      - title: The elements move under the index
        text: |
          Removing the element at index `k` slides the next one into that place. If the loop then runs `k++`, that element is **skipped**. Inserting at `k` does the opposite. It pushes the current element to the right, where the loop meets it **again**.

          The test `k < a.size()` is evaluated before every pass, so it follows the list as it grows or shrinks. To trace such a loop, write down both `k` and the whole list each time.
      - title: Two safe ways to remove
        text: |
          One way is to advance only when nothing was removed.

          ```java
          int k = 0;
          while (k < w.size()) {
            if (w.get(k).equals("")) {
              w.remove(k);
            } else {
              k++;
            }
          }
          ```

          The other is to go **backward**, so that the only elements that move are ones already checked.

          Do not add or remove inside an enhanced for loop over the same list. If the loop goes on to fetch another element, it throws a `ConcurrentModificationException`. A removal near the end can instead make it stop early with no warning.
    problems:
      - id: list-that-feeds-itself
        title: Appending during a traversal
        skill: 3
        variants:
          - {x: 20, y: 3, z: 9, first: '10 and 4', later: 'The 10 adds a 5, and the 5 adds a 2', all: '20, 3, 9, 10, 4, 5, 2', n: 7}
          - {x: 12, y: 4, z: 7, first: '6 and 3', later: 'The 6 adds another 3', all: '12, 4, 7, 6, 3, 3', n: 6}
          - {x: 11, y: 2, z: 24, first: '5 and 12', later: 'The 5 adds a 2, the 12 adds a 6, and the 6 adds a 3', all: '11, 2, 24, 5, 12, 2, 6, 3', n: 8}
        prompt: |
          The `ArrayList<Integer>` `a` starts as `[@{x}, @{y}, @{z}]`. What is its size after this code runs?

          ```java
          int k = 0;
          while (k < a.size()) {
            if (a.get(k) > 4) {
              a.add(a.get(k) / 2);
            }
            k++;
          }
          ```
        number:
          answer: n
          slips:
            - value: '5'
              why: That visits only the three original elements. The size is checked afresh, so the appended ones are visited too.
        run:
          java: |
            var a = new ArrayList<>(List.of(@{x}, @{y}, @{z}));
            prompt
            System.out.println(a.size());
        steps:
          - title: Process the original elements
            text: |
              @{x} and @{z} are above 4, so they append @{first}. The size is now 5.
          - title: Test the loop condition with the new size
            text: |
              With `k` at 3, the loop carries on into the new elements. @{later}.
          - title: Find where the index catches up
            text: |
              Values of 4 or less add nothing, so `k` reaches the end of `[@{all}]`. Its size is @{n}.
        takeaway: A loop bounded by `size()` also visits the elements that it appends.
      - id: add-inside-enhanced-for
        title: Adding from an enhanced for loop
        skill: 3
        variants:
          - {a: ox, b: emu, c: yak}
          - {a: pi, b: tau, c: rho}
        prompt: |
          The `ArrayList<String>` `w` starts as `[@{a}, @{b}, @{c}]`. What is the result of this code?

          ```java
          for (String s : w) {
            System.out.print(s + "/");
            if (s.length() == 3) {
              w.add("z");
            }
          }
          ```
        choice:
          right: It prints `@{a}/@{b}/`, then throws an exception
          wrong:
            - text: It prints `@{a}/@{b}/@{c}/` and ends normally
              why: That has the loop work on a copy of the list. It walks the real list and notices the change.
            - text: It prints `@{a}/@{b}/@{c}/z/z/` and ends normally
              why: An indexed loop would do that. An enhanced for loop cannot continue over a list that has grown.
            - text: It prints nothing, because it fails to compile
              why: The call to `add` is legal Java. The problem is detected only while the loop runs.
        run:
          java: |
            var w = new ArrayList<>(List.of("@{a}", "@{b}", "@{c}"));
            try {
            prompt
              System.out.print(" and no exception");
            } catch (ConcurrentModificationException e) {}
        steps:
          - title: Trace until the list first changes
            text: |
              `"@{a}"` is printed and has length 2. `"@{b}"` is printed and has length 3, so `"z"` is appended.
          - title: See what the loop does next
            text: |
              It tries to fetch another element and finds that the list's size was changed behind its back. It throws a `ConcurrentModificationException`.
          - title: Keep the output made so far
            text: |
              The exception does not erase anything, so `@{a}/@{b}/` has been printed.
        takeaway: Use an indexed loop whenever the body may change the size of the list.
      - id: forward-removal-skips
        title: Removing while moving forward
        skill: 3
        variants:
          - {p: 4, q: 6, r: 3, s: 8, t: 2, u: 10}
          - {p: 2, q: 8, r: 5, s: 6, t: 4, u: 12}
        prompt: |
          The `ArrayList<Integer>` `a` starts as `[@{p}, @{q}, @{r}, @{s}, @{t}, @{u}]`. What is the result of this code?

          ```java
          int k = 0;
          while (k < a.size()) {
            if (a.get(k) % 2 == 0) {
              a.remove(k);
            }
            k++;
          }
          System.out.print(a);
          ```
        choice:
          right: It prints `[@{q}, @{r}, @{t}]`
          wrong:
            - text: It prints `[@{r}]`
              why: That tests every element. The one that slides into a removed element's place is skipped.
            - text: It prints `[@{q}, @{r}, @{t}, @{u}]`
              why: That stops too soon. With four elements left, `k` is 3, so the @{u} is still tested.
            - text: It throws an exception
              why: That keeps the original size as the bound. `a.size()` is evaluated again before every pass.
        run:
          java: |
            var a = new ArrayList<>(List.of(@{p}, @{q}, @{r}, @{s}, @{t}, @{u}));
            prompt
        steps:
          - title: See what happens just after a removal
            text: |
              Removing the @{p} slides the @{q} to index 0. Then `k` becomes 1, so the @{q} is never tested.
          - title: Continue with the shortened list
            text: |
              The same thing happens to the @{t}.

              | `k` | Tests | List afterward |
              |---|---|---|
              | 1 | @{r} | @{q}, @{r}, @{s}, @{t}, @{u} |
              | 2 | @{s} | @{q}, @{r}, @{t}, @{u} |
              | 3 | @{u} | @{q}, @{r}, @{t} |
          - title: Check how the loop ends
            text: |
              `k` is 4 and the size is 3, so the test fails and `[@{q}, @{r}, @{t}]` is printed.
        takeaway: Advancing after a removal skips the element that has just moved into the gap.
      - id: header-for-safe-removal
        title: A header that removes every match
        skill: 3
        kind: chain
        prompt: |
          This code should remove every negative value from the `ArrayList<Integer>` `a`.

          ```java
          int n = a.size();
          for (/* header */) {
            if (a.get(k) < 0) {
              a.remove(k);
            }
          }
          ```

          Which header works for every list?
        choice:
          right: '`int k = n - 1; k >= 0; k--`'
          wrong:
            - text: '`int k = n - 1; k > 0; k--`'
              why: That goes in a safe direction but never tests index 0.
            - text: '`int k = 0; k < a.size(); k++`'
              why: That stays in bounds, but it skips the second of two neighboring negative values.
            - text: '`int k = 0; k < n; k++`'
              why: The variable `n` keeps the original size, so the index can run past the end of the shortened list.
        run:
          java: |
            String[] option = {"int k = n - 1; k >= 0; k--", "int k = n - 1; k > 0; k--", "int k = 0; k < a.size(); k++", "int k = 0; k < n; k++"};
            for (int v = 0; v < 4; v++)
              try {
                var a = new ArrayList<>(List.of(-1, -2, 3, -4, -5));
                int n = a.size();
                for (int k = v < 2 ? n - 1 : 0; new boolean[] {k >= 0, k > 0, k < a.size(), k < n}[v]; k += v < 2 ? -1 : 1)
                  if (a.get(k) < 0) a.remove(k);
                if (a.equals(List.of(3))) System.out.println(option[v]);
              } catch (IndexOutOfBoundsException e) {}
        steps:
          - title: Choose a test list that is hard to get right
            text: |
              `[-1, -2]` has matches at both ends and side by side. Going forward, the loop removes −1 and moves past −2, or reads an index that no longer exists.
          - title: Pick the direction in which shifting is harmless
            text: |
              A removal moves only the elements to its right. Going backward, those have all been tested already.
          - title: Cover both ends
            text: |
              The last index is `n - 1`, and index 0 must be tested too. So the test is `k >= 0`.
        takeaway: A backward loop can remove freely, because it never moves an element that it has yet to visit.
      - id: insert-before-each-match
        title: Inserting a marker before each match
        skill: 3
        kind: chain
        prompt: |
          This code should put one 0 just **before** each negative value in the `ArrayList<Integer>` `a`, so that `[-3, -5, 4]` becomes `[0, -3, 0, -5, 4]`.

          ```java
          int k = 0;
          while (k < a.size()) {
            if (a.get(k) < 0) {
              /* missing */
            }
            k++;
          }
          ```

          Which code completes it?
        choice:
          right: '`a.add(k, 0); k++;`'
          wrong:
            - text: '`a.add(k, 0);`'
              why: The negative value moves to `k + 1`, where the next pass finds it again, so zeros are inserted without end.
            - text: '`a.add(k, 0); k += 2;`'
              why: Together with the loop's own `k++`, that advances three places and skips the −5.
            - text: '`k++; a.add(k, 0);`'
              why: Advancing before inserting puts each 0 after its negative value.
        run:
          java: |
            String[] option = {"a.add(k, 0); k++;", "a.add(k, 0);", "a.add(k, 0); k += 2;", "k++; a.add(k, 0);"};
            for (int v = 0; v < 4; v++) {
              var a = new ArrayList<>(List.of(-3, -5, 4));
              for (int k = 0; k < a.size() && k < 99; k++)
                if (a.get(k) < 0) {
                  if (v == 0) { a.add(k, 0); k++; }
                  if (v == 1) { a.add(k, 0); }
                  if (v == 2) { a.add(k, 0); k += 2; }
                  if (v == 3) { k++; a.add(k, 0); }
                }
              if (a.equals(List.of(0, -3, 0, -5, 4))) System.out.println(option[v]);
            }
        steps:
          - title: Find the index at which to insert
            text: |
              `a.add(k, 0)` puts the 0 where the negative value was, and pushes that value to `k + 1`.
          - title: Locate the next element that has not been tested
            text: |
              It has been pushed along too, to `k + 2`. So this pass must advance the index by 2 in all.
          - title: Allow for the step that the loop already takes
            text: |
              The `k++` at the bottom supplies one of those, so the branch needs exactly one more: `a.add(k, 0); k++;`.
        takeaway: After inserting in front of the current element, advance once extra to get past both.
      - id: collapse-repeats-bug
        title: A flaw in collapsing repeated words
        skill: 3
        kind: chain
        variants:
          - {x: A, y: B, z: C}
          - {x: X, y: Y, z: Z}
        prompt: |
          This code should reduce each run of equal neighbors in the `ArrayList<String>` `w` to a single element.

          ```java
          int k = 1;
          while (k < w.size()) {
            String s = w.get(k - 1);
            if (s.equals(w.get(k))) {
              w.remove(k);
            }
            k++;
          }
          ```

          For which list does it **fail**?
        choice:
          right: '`[@{x}, @{y}, @{y}, @{y}, @{z}]`'
          wrong:
            - text: '`[@{x}, @{x}, @{y}, @{y}, @{z}]`'
              why: The skipped comparison is between @{x} and @{y}, which differ anyway. The two copies of @{y} are still compared.
            - text: '`[@{x}, @{y}, @{x}, @{z}, @{z}]`'
              why: Removing the last element is safe, because the size is checked again before the next pass.
            - text: '`[@{x}, @{y}, @{y}, @{x}, @{z}]`'
              why: The two copies of @{x} are not neighbors, so both are meant to stay.
        run:
          java: |
            for (String t : List.of("@{x}@{y}@{y}@{y}@{z}", "@{x}@{x}@{y}@{y}@{z}", "@{x}@{y}@{x}@{z}@{z}", "@{x}@{y}@{y}@{x}@{z}")) {
              var w = new ArrayList<>(List.of(t.split("")));
            prompt
              if (!String.join("", w).equals(t.replaceAll("(.)\\1+", "$1"))) System.out.println(List.of(t.split("")));
            }
        steps:
          - title: Find the comparison that a removal skips
            text: |
              A new element slides into index `k`, and then `k` advances. That element is never compared with the one on its **left**.
          - title: Ask when that comparison matters
            text: |
              Only when the new element equals the one on its left, which means that there were three equal elements in a row.
          - title: Trace such a list
            text: |
              In `[@{x}, @{y}, @{y}, @{y}, @{z}]`, index 2 is removed. The next pass compares @{y} with @{z}, so the list ends as `[@{x}, @{y}, @{y}, @{z}]`.
        takeaway: To expose a skipping bug, work out exactly which check is lost and make that check matter.
  - id: two-dimensional-arrays
    title: Two-Dimensional Arrays
    cards:
      - title: An array of rows
        text: |
          A **2D array** is an array whose elements are row arrays. In `g[r][c]`, the row comes first and the column second.

          ```java
          int[][] g = {{1, 2, 3},
                       {4, 5, 6}};
          ```

          Here `g[1][0]` is 4. The number of rows is `g.length`, which is 2. The number of columns is `g[0].length`, which is 3. `new int[2][3]` has the same shape and is full of zeros.

          `g[1]` by itself is a **reference** to the bottom row, so assigning it copies no numbers.
      - title: Row-major and column-major order
        text: |
          The variable of the **inner** loop changes fastest. If it is the column index, the traversal goes across each row, in **row-major** order. If it is the row index, the traversal goes down each column, in **column-major** order.

          ```java
          for (int c = 0; c < 3; c++) {
            for (int r = 0; r < 2; r++) {
              System.out.print(g[r][c]);
            }
          }
          ```

          For the rows `{1, 2, 3}` and `{4, 5, 6}`, this prints `142536`. Go by a variable's position in the brackets, not by its name.
      - title: One result for each row
        text: |
          To get a separate result for each row, set up its variable **between** the two loop headers.

          ```java
          for (int[] row : g) {
            int odd = 0;
            for (int v : row) {
              odd += v % 2;
            }
            System.out.print(odd);
          }
          ```

          For the rows `{1, 2, 3}` and `{4, 5, 6}`, this prints `21`.

          Test grid code on a small array that is **not square**, and follow its corners. A square grid hides any mix-up between the two lengths.
    problems:
      - id: corner-of-a-new-grid
        title: Lengths and indexes in a new grid
        skill: 4
        variants:
          - {R: 3, C: 5}
          - {R: 6, C: 4}
          - {R: 2, C: 7}
        prompt: |
          What does this code print?

          ```java
          int[][] g = new int[@{R}][@{C}];
          int[] row = g[g.length - 1];
          row[1] = row.length;
          System.out.print(
              10 * g[@{R - 1}][1] + g.length);
          ```
        number:
          answer: 10 * C + R
          slips:
            - value: R
              why: That treats `row` as a copy. It refers to the grid's own last row, so the assignment changes the grid.
            - value: 10 * R + C
              why: That swaps the two lengths. `g.length` counts the rows, and a row's length counts the columns.
        run:
          java: prompt
        steps:
          - title: Read the shape from the declaration
            text: |
              There are @{R} rows, each of length @{C}. So `g.length` is @{R}.
          - title: See what the variable row refers to
            text: |
              It is the array `g[@{R - 1}]` itself. Storing its length in `row[1]` therefore puts @{C} in `g[@{R - 1}][1]`.
          - title: Evaluate the printed expression
            text: |
              It combines that element with the number of rows.
              $$10 \times @{C} + @{R} = @{10 * C + R}$$
        takeaway: One index into a 2D array gives a reference to a whole row.
      - id: order-of-a-traversal
        title: The order in which cells are visited
        skill: 5
        variants:
          - {a: 8, b: 3, c: 5, d: 1, f: 9, h: 6}
          - {a: 2, b: 7, c: 4, d: 9, f: 5, h: 1}
        prompt: |
          Put the numbers in the order in which this code prints them.

          ```java
          int[][] g = {{@{a}, @{b}, @{c}},
                       {@{d}, @{f}, @{h}}};
          for (int j = 2; j > 0; j--) {
            for (int k = 0; k < 2; k++) {
              System.out.println(g[k][j]);
            }
          }
          ```
        order:
          - text: '`@{c}`'
            why: The loops start at row 0 of column 2.
          - text: '`@{h}`'
            why: The inner loop moves down a row in the same column.
          - text: '`@{b}`'
            why: The outer loop moves left to column 1, and the row restarts at 0.
          - text: '`@{f}`'
            why: This finishes column 1, and the test `j > 0` excludes column 0.
        run:
          java: prompt
        steps:
          - title: Decide which variable picks the row
            text: |
              In `g[k][j]`, `k` comes first, so it is the row. It belongs to the inner loop, so the traversal runs down columns.
          - title: List the columns in the order chosen
            text: |
              `j` is 2 and then 1. The loop ends before column 0.
          - title: Read down each of those columns
            text: |
              Column 2 holds @{c} and @{h}. Column 1 holds @{b} and @{f}.
        takeaway: When the inner loop's variable is the first index, the traversal moves along a column.
      - id: row-assigned-to-a-row
        title: Assigning one row to another
        skill: 4
        kind: chain
        variants:
          - {a: 1, b: 2, c: 3, d: 4}
          - {a: 5, b: 3, c: 8, d: 6}
        prompt: |
          What does `g` contain after this code runs?

          ```java
          int[][] g = {{@{a}, @{b}}, {@{c}, @{d}}};
          g[0] = g[1];
          for (int[] row : g) {
            row[0] += 10;
          }
          ```
        choice:
          right: '`{{@{c + 20}, @{d}}, {@{c + 20}, @{d}}}`'
          wrong:
            - text: '`{{@{c + 10}, @{d}}, {@{c + 10}, @{d}}}`'
              why: That copies the numbers into a separate row. Both elements of `g` refer to one row, which is increased twice.
            - text: '`{{@{c}, @{d}}, {@{c}, @{d}}}`'
              why: That takes `row` to be a copy of the numbers. It is a reference, so `row[0]` is a cell of the grid.
            - text: '`{{@{c + 10}, @{d}}, {@{c + 20}, @{d}}}`'
              why: That freezes the top row after its own pass. It is the same array as the bottom row, so the two cannot differ.
        run:
          java: |
            prompt
            System.out.println(Arrays.deepToString(g).replace('[', '{').replace(']', '}'));
        steps:
          - title: Work out what the row assignment copies
            text: |
              It copies a reference. Now `g[0]` and `g[1]` both lead to the one array `{@{c}, @{d}}`.
            figures:
              - alt: Both g[0] and g[1] point to a single row holding @{c} and @{d}.
                graph: |
                  digraph {
                    rankdir=LR
                    a [shape=plain, label="g[0]"]; b [shape=plain, label="g[1]"]
                    r [shape=box, label="one row: @{c}, @{d}", color=blue]
                    a -> r; b -> r
                  }
          - title: Count the updates to that row
            text: |
              The loop makes two passes, and `row` refers to the same array in both. Its first cell becomes $@{c} + 10 + 10 = @{c + 20}$.
          - title: Read the grid through both references
            text: |
              Each shows `{@{c + 20}, @{d}}`.
        takeaway: Assigning one row to another makes them the same array, so a change to either appears in both.
      - id: total-never-reset
        title: Searching for the row with the greatest sum
        skill: 6
        variants:
          - {r0: '5, 4', r1: '-6, 2', r2: '3, 3', r3: '1, -3', S: [9, -4, 6, -2], got: 2, want: 0, other: 1}
          - {r0: '2, 1', r1: '4, -2', r2: '-5, -4', r3: '6, 1', S: [3, 2, -9, 7], got: 1, want: 3, other: 2}
          - {r0: '3, 4', r1: '2, -7', r2: '1, 5', r3: '-4, 1', S: [7, -5, 6, -3], got: 2, want: 0, other: 1}
        let:
          T: cumsum(S)
        prompt: |
          This code is meant to print the index of the row with the greatest sum. What does it actually print?

          ```java
          int[][] g = {{@{r0}}, {@{r1}},
                       {@{r2}}, {@{r3}}};
          int sum = 0;
          int max = Integer.MIN_VALUE;
          int best = 0;
          for (int r = 0; r < 4; r++) {
            for (int v : g[r]) {
              sum += v;
            }
            if (sum > max) {
              max = sum;
              best = r;
            }
          }
          System.out.print(best);
          ```
        choice:
          right: '`@{got}`'
          wrong:
            - text: '`@{want}`'
              why: That row does have the greatest sum, but `sum` is never reset, so the code compares running totals.
            - text: '`@{other}`'
              why: That is where the running total is lowest. The test keeps the highest.
            - text: '`@{3 - want}`'
              why: '@{want == 0 ? "That assumes that a total which is never reset must keep growing. The last row lowers it." : "That keeps this row because the next one has a smaller sum. Added to the total, that sum still sets a record."}'
        run:
          java: prompt
        steps:
          - title: Check where the sum is set to zero
            text: |
              It happens once, above both loops. So after each row, `sum` includes all the earlier rows too.
          - title: List the values that are compared
            text: |
              Each row adds its own sum to the running total.

              | `r` | Row sum | `sum` |
              |---|---|---|
              | 0 | @{S[1]} | @{T[1]} |
              | 1 | @{S[2]} | @{T[2]} |
              | 2 | @{S[3]} | @{T[3]} |
              | 3 | @{S[4]} | @{T[4]} |
          - title: Find where that total peaks
            text: |
              Its greatest value is @{max(T)}, so the code prints @{got}. Declaring `sum` inside the outer loop would give the intended @{want}.
        takeaway: A total for each row must be reset inside the outer loop.
      - id: wrong-length-as-a-bound
        title: A traversal of a grid that is not square
        skill: 5
        kind: chain
        variants:
          - {R: 3, C: 5, bound: 'g.length', n: 3, key: columns}
          - {R: 5, C: 3, bound: 'g.length', n: 5, key: crash}
          - {R: 6, C: 4, bound: 'g[0].length', n: 4, key: rows}
        prompt: |
          This code is meant to add 1 to every element of `g`. What does it do?

          ```java
          int[][] g = new int[@{R}][@{C}];
          int n = @{bound};
          for (int j = 0; j < n; j++) {
            for (int k = 0; k < n; k++) {
              g[k][j]++;
            }
          }
          ```
        choice:
          pick: key
          options:
            - id: works
              text: It changes every element once
              why: One bound serves for both indexes only if the grid is square. This one has @{R} rows and @{C} columns.
            - id: columns
              text: It ends normally but misses two columns
              why: That mixes up the two dimensions. There are only @{C} columns, so a bound of @{n} is not too small for them.
            - id: rows
              text: It ends normally but misses two rows
              why: That takes `g.length` to count the columns. It counts the rows, so every row is reached.
            - id: crash
              text: It throws an out-of-bounds exception
              why: The bound is @{n}, the smaller dimension, so neither index can get too large.
        run:
          java: |
            try {
            prompt
              System.out.println(g[0][@{C - 2}] == 0 ? "columns" : (g[@{R - 2}][0] == 0 ? "rows" : "works"));
            } catch (ArrayIndexOutOfBoundsException e) { System.out.println("crash"); }
        steps:
          - title: Evaluate the bound
            text: |
              The grid has @{R} rows and @{C} columns, so `@{bound}` is @{n}. Both `j` and `k` run from 0 to @{n - 1}.
          - title: Compare each index with its own dimension
            text: |
              `k` is the row index, which is valid from 0 to @{R - 1}. `j` is the column index, which is valid from 0 to @{C - 1}.
          - title: Describe the mismatch
            text: |
              @{key == "columns" ? "The rows are covered, but columns 3 and 4 are never reached." : (key == "rows" ? "The columns are covered, but rows 4 and 5 are never reached." : "The rows are fine, but the column index reaches 3, which does not exist. That throws an exception.")}
        takeaway: Using the wrong length either misses part of a grid or runs off it, depending on which dimension is larger.
      - id: mirror-without-a-temporary
        title: Copying across the diagonal
        skill: 6
        kind: chain
        variants:
          - {A: [1, 2, 3, 4, 5, 6, 7, 8, 9]}
          - {A: [5, 8, 2, 1, 9, 4, 6, 3, 7]}
        prompt: |
          What is the **middle row** of `g` after this code runs?

          ```java
          int[][] g = {{@{A[1]}, @{A[2]}, @{A[3]}},
                       {@{A[4]}, @{A[5]}, @{A[6]}},
                       {@{A[7]}, @{A[8]}, @{A[9]}}};
          for (int r = 0; r < 3; r++) {
            for (int c = 0; c < 3; c++) {
              g[r][c] = g[c][r];
            }
          }
          ```
        choice:
          right: '`{@{A[4]}, @{A[5]}, @{A[8]}}`'
          wrong:
            - text: '`{@{A[2]}, @{A[5]}, @{A[8]}}`'
              why: That copies the original middle column. Its @{A[2]} was overwritten while the top row was being filled.
            - text: '`{@{A[4]}, @{A[5]}, @{A[6]}}`'
              why: That treats each assignment as a swap that is later undone. An assignment copies in one direction only.
            - text: '`{@{A[2]}, @{A[5]}, @{A[6]}}`'
              why: That copies from `g[r][c]` into `g[c][r]`, which is the opposite direction.
        run:
          java: |
            prompt
            System.out.println(Arrays.toString(g[1]).replace('[', '{').replace(']', '}'));
        steps:
          - title: Finish the pass for the top row
            text: |
              Row 0 copies column 0 and becomes `{@{A[1]}, @{A[4]}, @{A[7]}}`. The old @{A[2]} and @{A[3]} are lost.
          - title: Read the middle column as it is now
            text: |
              Its top cell has become @{A[4]}. The cells below it still hold @{A[5]} and @{A[8]}.
          - title: Copy that column into the middle row
            text: |
              Row 1 becomes `{@{A[4]}, @{A[5]}, @{A[8]}}`. The last outer pass writes only to row 2, so this is final.
        takeaway: When a grid is rearranged in place, later rows read cells that earlier rows have already overwritten.
      - id: quarter-turn
        title: Turning a grid a quarter turn
        skill: 6
        kind: chain
        prompt: |
          The array `g` has `h` rows and `w` columns. The code should build `t`, which is `g` turned clockwise, as in this example.

          ```
             g          t
          1  2  3      4  1
          4  5  6      5  2
                       6  3
          ```

          ```java
          int[][] t = new int[w][h];
          for (int r = 0; r < h; r++) {
            for (int c = 0; c < w; c++) {
              /* cell */ = g[r][c];
            }
          }
          ```

          Which cell should be assigned?
        choice:
          right: '`t[c][h - 1 - r]`'
          wrong:
            - text: '`t[w - 1 - c][r]`'
              why: That sends the 1 to the bottom left, which is a counterclockwise turn.
            - text: '`t[c][w - 1 - r]`'
              why: That counts back from the wrong length. A row of `t` has `h` elements, so the example goes out of bounds.
            - text: '`t[c][r]`'
              why: That turns rows into columns but leaves the 1 at the top left, which is a reflection.
        run:
          java: |
            String[] option = {"t[c][h - 1 - r]", "t[w - 1 - c][r]", "t[c][w - 1 - r]", "t[c][r]"};
            int[][] g = {{1, 2, 3}, {4, 5, 6}};
            int h = 2, w = 3;
            for (int v = 0; v < 4; v++)
              try {
                int[][] t = new int[w][h];
                for (int r = 0; r < h; r++) for (int c = 0; c < w; c++) {
                  if (v == 0) t[c][h - 1 - r] = g[r][c];
                  if (v == 1) t[w - 1 - c][r] = g[r][c];
                  if (v == 2) t[c][w - 1 - r] = g[r][c];
                  if (v == 3) t[c][r] = g[r][c];
                }
                if (Arrays.deepEquals(t, new int[][] {{4, 1}, {5, 2}, {6, 3}})) System.out.println(option[v]);
              } catch (ArrayIndexOutOfBoundsException e) {}
        steps:
          - title: See where one column of the original goes
            text: |
              Column 0 of `g` holds 1 and 4, and both land in row 0 of `t`. Column 1 lands in row 1. So the new row index is `c`.
          - title: See where one row goes
            text: |
              Row 0 of `g` becomes the last column of `t`, whose index is `h - 1`. Each later row lands one column further left, at `h - 1 - r`.
          - title: Check a corner
            text: |
              The 6 is `g[1][2]`. With `h` equal to 2, it goes to `t[2][0]`, the bottom left, as in the example.
        takeaway: To find an index formula, work out separately where a row goes and where a column goes.
