skills:
  - Judge a data set for bias, privacy risk and fitness for a question
  - Create and index arrays, and predict default values and bounds errors
  - Trace traversals that use indexed and enhanced for loops
  - Read and complete array algorithms that count, test or find extremes and duplicates
  - Shift, rotate and reverse the elements of an array
  - Read and parse a text file with File, Scanner and split
lessons:
  - id: creating-and-traversing
    title: Creating and Traversing Arrays
    cards:
      - title: A fixed row of slots
        text: |
          An **array** holds a fixed number of values of one type. Its indexes run from 0 to `length - 1`, and any other index throws an `ArrayIndexOutOfBoundsException`.

          ```java
          int[] ages = {14, 17, 15};
          double[] km = new double[8];
          ```

          With `new`, every element starts at its default: `0`, `0.0`, `false`, or `null` for objects.

          An array is itself an object. So `int[] b = ages;` gives the same array a second name and copies no elements.
      - title: Two ways to visit every element
        text: |
          An indexed loop works on the array itself, so later passes see whatever earlier ones stored.

          An **enhanced for** loop copies each element in turn into its variable.

          ```java
          int sum = 0;
          for (int age : ages) {
            sum += age;
          }
          ```

          For `{14, 17, 15}`, the sum is 46. Assigning to `age` would not change the array. If the elements are objects, the copy is a reference, so calling a mutator on it does change that object.
    problems:
      - id: fresh-array-contents
        title: Looking inside two new arrays
        skill: 2
        variants:
          - {n: 4}
          - {n: 6}
        prompt: |
          Match each expression to the result of evaluating it right after these declarations.

          ```java
          int[] a = new int[@{n}];
          String[] s = new String[@{n - 1}];
          ```
        match:
          - left: '`a[s.length]`'
            right: '`0`'
            why: Index @{n - 1} is the last slot of `a`, which holds the default for an `int`.
          - left: '`s[a[1]]`'
            right: '`null`'
            why: The index is 0, and reading a `null` element is allowed.
          - left: '`s[1].length()`'
            right: Null pointer exception
            why: The slot exists, but it holds no string on which to call a method.
          - left: '`a[a.length]`'
            right: Index out of bounds
            why: The last index is one less than the length.
        run:
          java: |
            prompt
            List<java.util.function.Supplier<Object>> all = List.of(() -> a[s.length], () -> s[a[1]], () -> s[1].length(), () -> a[a.length]);
            for (var one : all)
              try { System.out.println(one.get()); }
              catch (NullPointerException e) { System.out.println("Null pointer exception"); }
              catch (ArrayIndexOutOfBoundsException e) { System.out.println("Index out of bounds"); }
        steps:
          - title: Fill in the default values
            text: |
              `a` holds @{n} zeros. `s` holds @{n - 1} `null` references, because creating the array creates no strings.
          - title: Work out each index before using it
            text: |
              `s.length` is @{n - 1}, the last valid index of `a`. `a.length` is @{n}, which is one too far. `a[1]` is 0, so `s[a[1]]` means `s[0]`.
          - title: Tell reading a null from using it
            text: |
              `s[0]` simply has the value `null`. `s[1].length()` calls a method on `null`, which throws an exception.
        takeaway: A new array of objects has valid slots but no objects in them.
      - id: two-names-then-a-new-array
        title: Two array variables
        skill: 2
        variants:
          - {x: 3, y: 5, z: 8}
          - {x: 6, y: 2, z: 9}
          - {x: 4, y: 7, z: 1}
        prompt: |
          What does this code print?

          ```java
          int[] a = {@{x}, @{y}, @{z}};
          int[] b = a;
          b[0] += a[2];
          a = new int[4];
          a[1] = b[0];
          b[0] = 0;
          System.out.print(
              a[1] + a[2] + b[1]);
          ```
        number:
          answer: x + z + y
          slips:
            - value: x + 2 * z + y
              why: That keeps @{z} in `a[2]`, as if the array had been enlarged. `new int[4]` is a different array, full of zeros.
            - value: y
              why: That lets `a[1]` follow `b[0]` down to 0. An `int` element is copied by value.
        run:
          java: prompt
        steps:
          - title: Apply the update while there is one array
            text: |
              Both names refer to it, so its first element becomes $@{x} + @{z} = @{x + z}$.
          - title: Separate the two variables
            text: |
              `a` moves to a new array of four zeros, while `b` keeps the old one. The number @{x + z} is copied across before `b[0]` is cleared.
          - title: Read the final contents
            text: |
              `a` is `{0, @{x + z}, 0, 0}` and `b` is `{0, @{y}, @{z}}`.
              $$@{x + z} + 0 + @{y} = @{x + y + z}$$
        takeaway: Assigning an array variable copies a reference, while assigning an `int` element copies a number.
      - id: loop-variable-is-a-copy
        title: Doubling inside an enhanced for loop
        skill: 3
        variants:
          - {x: 2, y: 5, z: 4}
          - {x: 3, y: 1, z: 6}
        let:
          S: x + y + z
        prompt: |
          What does this code print?

          ```java
          int[] a = {@{x}, @{y}, @{z}};
          int sum = 0;
          for (int v : a) {
            v *= 2;
            sum += v;
          }
          System.out.print(
              sum + " " + a[2]);
          ```
        choice:
          right: '`@{2 * S} @{z}`'
          wrong:
            - text: '`@{2 * S} @{2 * z}`'
              why: That lets `v *= 2` change the array. `v` is only a copy of each element.
            - text: '`@{S} @{z}`'
              why: That treats the assignment to `v` as having no effect at all. The copy is doubled before it is added.
            - text: '`6 @{z}`'
              why: That takes `v` to be the indexes 0, 1 and 2. It receives the elements.
        run:
          java: prompt
        steps:
          - title: Say what the loop variable holds
            text: |
              In each pass, `v` is a separate variable that starts as a copy of one element: @{x}, then @{y}, then @{z}.
          - title: Follow the copies into the sum
            text: |
              Each is doubled before it is added.
              $$@{2 * x} + @{2 * y} + @{2 * z} = @{2 * S}$$
          - title: Check whether the array was written to
            text: |
              No statement assigns to an element of `a`, so `a[2]` is still @{z}.
        takeaway: You can change the variable of an enhanced for loop, but the array does not change with it.
      - id: differences-in-place
        title: Subtracting each element's neighbor
        skill: 3
        variants:
          - {p: 2, q: 7, r: 11, s: 20}
          - {p: 3, q: 4, r: 9, s: 15}
        prompt: |
          What does `a` contain after this code runs?

          ```java
          int[] a = {@{p}, @{q}, @{r}, @{s}};
          for (int k = 1; k < 4; k++) {
            a[k] = a[k] - a[k - 1];
          }
          ```
        choice:
          right: '`{@{p}, @{q - p}, @{r - q + p}, @{s - r + q - p}}`'
          wrong:
            - text: '`{@{p}, @{q - p}, @{r - q}, @{s - r}}`'
              why: That subtracts the original neighbors. From index 2 on, the left neighbor has already been changed.
            - text: '`{@{p}, @{q - p}, @{r - q + p}, @{s}}`'
              why: That stops a pass early. The test `k < 4` lets the loop reach index 3.
            - text: '`{@{q - p}, @{r - q}, @{s - r}, @{s}}`'
              why: That stores each difference in `a[k - 1]`. The element on the left of the assignment is `a[k]`.
        run:
          java: |
            prompt
            System.out.println(Arrays.toString(a).replace('[', '{').replace(']', '}'));
        steps:
          - title: Find which elements are assigned
            text: |
              `k` takes the values 1, 2 and 3, so `a[0]` stays @{p}.
          - title: Use the array as it stands in each pass
            text: |
              Each result becomes the left neighbor in the next pass.

              | `k` | `a[k]` | `a[k - 1]` | Stored |
              |---|---|---|---|
              | 1 | @{q} | @{p} | @{q - p} |
              | 2 | @{r} | @{q - p} | @{r - q + p} |
              | 3 | @{s} | @{r - q + p} | @{s - r + q - p} |
          - title: Collect the stored values
            text: |
              The array is `{@{p}, @{q - p}, @{r - q + p}, @{s - r + q - p}}`. To get the gaps between the original values, the loop would have to run from right to left.
        takeaway: A loop that writes to an array reads its own earlier results whenever it looks backward.
      - id: objects-in-an-enhanced-for
        title: Traversing an array of objects
        skill: 3
        kind: chain
        variants:
          - {x: 1, y: 4, d: 5}
          - {x: 6, y: 2, d: 3}
        prompt: |
          `new Cup(n)` holds `n` beads. Its method `add(n)` puts in `n` more. After this code runs, how many beads are in `row[0]`, `row[1]` and `row[2]`?

          ```java
          Cup p = new Cup(@{x});
          Cup[] row = {p, new Cup(@{y}), p};
          for (Cup c : row) {
            c.add(@{d});
            c = new Cup(0);
          }
          ```
        choice:
          right: '@{x + 2 * d}, @{y + d} and @{x + 2 * d}'
          wrong:
            - text: '@{x + d}, @{y + d} and @{x + d}'
              why: That counts three cups. The first and last elements refer to the same cup, which is visited twice.
            - text: '@{x}, @{y} and @{x}'
              why: That takes `c` to be a copy of a cup. It is a copy of a reference, so `add` reaches the real cup.
            - text: 0, 0 and 0
              why: That lets the assignment to `c` replace the array's element. It changes only the loop variable.
        run:
          java: |
            class Cup { int n; Cup(int k) { n = k; } void add(int k) { n += k; } }
            prompt
            System.out.println(row[0].n + ", " + row[1].n + " and " + row[2].n);
        steps:
          - title: Count the objects that the array refers to
            text: |
              It has three elements but only two cups, since `row[0]` and `row[2]` both hold the reference from `p`.
          - title: Decide which statement in the body has a lasting effect
            text: |
              `c.add(@{d})` changes the cup that the element refers to. `c = new Cup(0)` only points the loop variable elsewhere.
          - title: Count the visits to each cup
            text: |
              The shared cup is visited twice and ends with $@{x} + @{d} + @{d} = @{x + 2 * d}$. The middle cup is visited once and ends with @{y + d}.
        takeaway: An enhanced for loop can change the objects in an array, but it cannot replace them.
      - id: guard-in-the-wrong-place
        title: Skipping leading values
        skill: 2
        kind: chain
        variants:
          - {bad: '4, 2, 7', last: '4, 2, 0', first: '0, 2, 7', none: '-4, -2, -7'}
          - {bad: '9, 1', last: '9, -1', first: '-9, 1', none: '0, 0'}
        prompt: |
          This code should count the positive values at the start of the array `a`.

          ```java
          int k = 0;
          while (a[k] > 0 && k < a.length) {
            k++;
          }
          ```

          For which array does it throw an exception?
        choice:
          right: '`{@{bad}}`'
          wrong:
            - text: '`{@{last}}`'
              why: The loop reaches the last index, but that element is not positive and stops it in time.
            - text: '`{@{first}}`'
              why: The very first test is false, so the later elements are never read.
            - text: '`{@{none}}`'
              why: The loop does not go looking for a positive value. It stops at once, with `k` at 0.
        run:
          java: |
            for (int[] a : new int[][] {{@{bad}}, {@{last}}, {@{first}}, {@{none}}})
              try {
            prompt
              } catch (ArrayIndexOutOfBoundsException e) {
                System.out.println(Arrays.toString(a).replace('[', '{').replace(']', '}'));
              }
        steps:
          - title: Check the order of the two tests
            text: |
              `&&` evaluates its left side first. So `a[k]` is read **before** `k` is compared with the length, and that comparison protects nothing.
          - title: Find what lets the index go too far
            text: |
              `k` reaches `a.length` only if no element stops the loop, which means that all of them are positive.
          - title: Confirm with that array
            text: |
              For `{@{bad}}`, the test after the last element reads `a[a.length]` and throws. Swapping the two tests would let the short circuit prevent that.
        takeaway: A bounds check protects an array access only if it comes first.
  - id: array-algorithms
    title: Array Algorithms
    cards:
      - title: One variable remembers the past
        text: |
          Most array algorithms keep a variable that summarizes the elements seen so far. It may be a total, a count, the index of the best element, or a Boolean **flag**.

          ```java
          boolean found = false;
          for (int v : a) {
            if (v == 0) {
              found = true;
            }
          }
          ```

          This flag only ever moves one way, so it remembers whether **any** element was 0. To find duplicates, use a nested loop that compares each element with the ones after it.
      - title: Move a value before you overwrite it
        text: |
          An assignment destroys the old value of an element. When you **shift** elements, start at the end that they are moving toward, so that each is copied before it is overwritten.

          A **rotation** also saves the value that falls off and puts it at the other end. Rotating `{1, 2, 3}` to the right takes four moves.

          ```java
          int t = a[2];
          a[2] = a[1];
          a[1] = a[0];
          a[0] = t;  // {3, 1, 2}
          ```
      - title: Reverse by swapping partners
        text: |
          In an array of length `n`, the mirror partner of index `k` is `n - 1 - k`. To **reverse** the array, swap each pair of partners exactly once, using a temporary variable.

          With 7 elements, the pairs are 0 and 6, 1 and 5, and 2 and 4. Index 3 is its own partner. Since integer division treats odd and even lengths differently, test a loop bound on one of each.
    problems:
      - id: position-of-the-best
        title: What an extreme-finding loop prints
        skill: 4
        variants:
          - {data: '5, 9, 3, 9, 7, 8', top: 9, first: 1, last: 3}
          - {data: '8, 2, 6, 7, 8, 3', top: 8, first: 0, last: 4}
          - {data: '3, 4, 7, 1, 6, 7', top: 7, first: 2, last: 5}
        prompt: |
          What does this code print?

          ```java
          int[] a = {@{data}};
          int m = 0;
          for (int k = 1; k < 6; k++) {
            if (a[k] >= a[m]) {
              m = k;
            }
          }
          System.out.print(m);
          ```
        number:
          answer: last
          slips:
            - value: first
              why: That keeps the earlier @{top}. With `>=`, an equal value also replaces the best so far.
            - value: top
              why: That is the largest element, `a[m]`. The variable `m` holds its index.
        run:
          java: prompt
        steps:
          - title: Say what the variable m remembers
            text: |
              It is assigned `k`, not `a[k]`. So it is the **index** of the largest element seen so far.
          - title: Find where the maximum first appears
            text: |
              The largest value is @{top}, at index @{first}. Once `m` is there, no smaller element can move it.
          - title: Decide what a tie does
            text: |
              At index @{last}, the test `@{top} >= @{top}` is true, so `m` becomes @{last} and stays there.
        takeaway: A strict comparison keeps the first of several equal extremes, and a non-strict one keeps the last.
      - id: assemble-a-rotation
        title: Assembling a left rotation
        skill: 5
        prompt: |
          The array `a` has length `n`. Arrange the lines so that they rotate it one place to the left, turning `{5, 6, 7, 8}` into `{6, 7, 8, 5}`.
        order:
          - text: '`int t = a[0];`'
            why: The opening pass of the loop overwrites this element, so it must be saved beforehand.
          - text: '`for (int k = 1; k < n; k++) {`'
            why: With the front value safe, the shifting can begin.
          - text: '`a[k - 1] = a[k];`'
            why: This is the only statement that must repeat.
          - text: '`}`'
            why: The shift must finish before the last slot is reused.
          - text: '`a[n - 1] = t;`'
            why: The old last element has been copied, so its slot is free.
        steps:
          - title: Find the value that the shift would lose
            text: |
              The first copy puts the 6 on top of the 5. So `a[0]` is saved before the loop.
          - title: Let the loop move everything else
            text: |
              Each element is copied one place to the left, which gives `{6, 7, 8, 8}`.
          - title: Fill the slot that has been freed
            text: |
              After the loop, the saved 5 replaces the spare 8. Doing this any earlier would erase the 8 before it had been copied.
        takeaway: A rotation saves one value, shifts the rest, and restores the saved value at the other end.
      - id: shift-from-the-wrong-end
        title: An attempt to make room for a value
        skill: 5
        variants:
          - {p: 4, q: 7, r: 2, s: 9, x: 5}
          - {p: 8, q: 3, r: 6, s: 1, x: 7}
        prompt: |
          This code is meant to insert @{x} at index 1. What does `a` actually contain afterward?

          ```java
          int[] a = {@{p}, @{q}, @{r}, @{s}, 0};
          for (int k = 1; k < 4; k++) {
            a[k + 1] = a[k];
          }
          a[1] = @{x};
          ```
        choice:
          right: '`{@{p}, @{x}, @{q}, @{q}, @{q}}`'
          wrong:
            - text: '`{@{p}, @{x}, @{q}, @{r}, @{s}}`'
              why: That is the intended result, but the @{r} is overwritten before it can be copied.
            - text: '`{@{p}, @{x}, @{x}, @{x}, @{x}}`'
              why: That lets the last line change the copies too. Each element holds its own `int`.
            - text: '`{@{p}, @{x}, @{s}, 0, 0}`'
              why: That copies from `a[k + 1]` into `a[k]`. An assignment copies its right side into its left side.
        run:
          java: |
            prompt
            System.out.println(Arrays.toString(a).replace('[', '{').replace(']', '}'));
        steps:
          - title: Write out the array after one pass
            text: |
              `a[2] = a[1]` gives `{@{p}, @{q}, @{q}, @{s}, 0}`. The @{r} is gone, and nothing has saved it.
          - title: See what the later passes copy
            text: |
              Each reads the element that the previous pass just wrote. The @{q} spreads to the end: `{@{p}, @{q}, @{q}, @{q}, @{q}}`.
          - title: Apply the line after the loop
            text: |
              Only index 1 changes, giving `{@{p}, @{x}, @{q}, @{q}, @{q}}`. Running `k` from 3 down to 1 would have kept every value.
        takeaway: To shift elements to the right, work from the right end.
      - id: flag-over-neighbors
        title: What a Boolean flag ends up meaning
        skill: 4
        kind: chain
        variants:
          - {start: 'true', update: 'up', key: last, P: 'false', Q: 'true', R: 'false'}
          - {start: 'false', update: 'ok || up', key: some, P: 'true', Q: 'true', R: 'false'}
          - {start: 'true', update: 'ok || up', key: always, P: 'true', Q: 'true', R: 'true'}
        prompt: |
          The `int` array `a` has length `n`, which is at least 2. Call a pair of neighbors a **rise** if the right one is larger.

          ```java
          boolean ok = @{start};
          for (int k = 1; k < n; k++) {
            boolean up = a[k] > a[k - 1];
            ok = @{update};
          }
          ```

          Exactly when is `ok` true afterward?
        choice:
          pick: key
          options:
            - id: every
              text: When every pair is a rise
              why: That needs the update `ok && up`, so that one failure is remembered. This code gives true for `{2, 1, 3}`.
            - id: some
              text: When at least one pair is a rise
              why: '@{key == "last" ? "A rise does set the flag, but a later pair can set it back to false." : "That needs the flag to start as false. Here it is true before any rise is found."}'
            - id: last
              text: When the last pair is a rise
              why: The update keeps an earlier true value, so a fall at the end cannot undo it.
            - id: always
              text: For every possible array
              why: The flag does depend on the data. For `{3, 2, 1}`, it ends as false.
        run:
          java: |
            var fits = new TreeSet<>(List.of("every", "some", "last", "always"));
            for (int code = 0; code < 27; code++) {
              int[] a = {code / 9, code / 3 % 3, code % 3};
              int n = 3;
            prompt
              if (ok != (a[0] < a[1] && a[1] < a[2])) fits.remove("every");
              if (ok != (a[0] < a[1] || a[1] < a[2])) fits.remove("some");
              if (ok != (a[1] < a[2])) fits.remove("last");
              if (!ok) fits.remove("always");
            }
            fits.forEach(System.out::println);
        steps:
          - title: Ask whether the update remembers earlier passes
            text: |
              The statement `ok = @{update};` @{key == "last" ? "does not use the old value of the flag, so each pass erases the one before" : "can turn the flag from false to true, but never back"}. The flag starts as `@{start}`.
          - title: Try a rise at the start, at the end and nowhere
            text: |
              These three arrays separate the possible meanings.

              | Array | `ok` |
              |---|---|
              | `{1, 3, 2}` | @{P} |
              | `{2, 1, 3}` | @{Q} |
              | `{3, 2, 1}` | @{R} |
          - title: State the rule that fits
            text: |
              @{key == "last" ? "Only the final comparison survives, so the flag tells whether the last pair is a rise." : (key == "some" ? "Any rise sets the flag for good, so it tells whether there is at least one." : "The flag starts true and can never become false, so it is true for every array.")}
        takeaway: A flag's meaning depends on both its starting value and whether its update can undo an earlier result.
      - id: bounds-for-a-reversal
        title: How far a reversing loop may run
        skill: 5
        kind: chain
        variants:
          - {third: 'k < (n + 1) / 2', key: onethree}
          - {third: 'k < n', key: one}
        prompt: |
          This code should reverse an array `a` of any length `n` that is at least 1.

          ```java
          for (int k = 0; /* test */; k++) {
            int t = a[k];
            a[k] = a[n - 1 - k];
            a[n - 1 - k] = t;
          }
          ```

          Which tests make it work?

          I. `k < n / 2`

          II. `k <= n / 2`

          III. `@{third}`
        choice:
          pick: key
          options:
            - id: one
              text: I only
              why: Test III adds a pass only for odd lengths, and that pass harmlessly swaps the middle element with itself.
            - id: onethree
              text: I and III only
              why: Test III visits both members of every pair, so each swap is undone.
            - id: onetwo
              text: I and II only
              why: Test II is harmless for odd lengths, but for even lengths it swaps the middle pair back.
            - id: twothree
              text: II and III only
              why: Test I does skip the middle element of an odd length, but that element does not need to move.
        run:
          java: |
            String[] name = {"one", "two", "three"};
            for (int v = 0; v < 3; v++) {
              boolean ok = true;
              for (int n = 1; n < 9; n++) {
                int[] a = java.util.stream.IntStream.range(0, n).toArray();
                for (int k = 0; new boolean[] {k < n / 2, k <= n / 2, @{third}}[v]; k++) { int t = a[k]; a[k] = a[n - 1 - k]; a[n - 1 - k] = t; }
                for (int k = 1; k < n; k++) ok &= a[k] < a[k - 1];
              }
              if (ok) System.out.print(name[v]);
            }
        steps:
          - title: Say what a correct bound must achieve
            text: |
              Each pair of partners must be swapped once. A second swap undoes the first, while swapping an element with itself changes nothing.
          - title: List the passes for an even and an odd length
            text: |
              The table gives the values of `k` that each test allows.

              | Test | `n` is 4 | `n` is 5 |
              |---|---|---|
              | I | 0 to 1 | 0 to 1 |
              | II | 0 to 2 | 0 to 2 |
              | III | 0 to @{key == "one" ? 3 : 1} | 0 to @{key == "one" ? 4 : 2} |
          - title: Judge the extra passes
            text: |
              With length 4, index 2 is the partner of index 1, so II undoes a swap. @{key == "one" ? "Test III goes on to undo every swap, so only I works." : "With length 5, index 2 is its own partner, so III works as well as I."}
        takeaway: Check a bound that involves half the length with both an even and an odd length.
      - id: no-later-copy
        title: What a nested comparison counts
        skill: 4
        kind: chain
        prompt: |
          The `int` array `a` has length `n`.

          ```java
          int count = 0;
          for (int j = 0; j < n; j++) {
            boolean hit = false;
            for (int k = j+1; k < n; k++) {
              if (a[k] == a[j]) {
                hit = true;
              }
            }
            if (!hit) {
              count++;
            }
          }
          ```

          What does `count` always equal afterward?
        choice:
          right: How many different values there are
          wrong:
            - text: How many values occur exactly once
              why: The inner loop looks only to the right, so the last copy of a repeated value is counted too.
            - text: How many values occur more than once
              why: That overlooks the `!`. The count goes up when no match is found.
            - text: How many runs of equal neighbors there are
              why: That compares each element only with the next. The inner loop checks every later element.
        run:
          java: |
            boolean ok = true;
            for (int code = 0; code < 256; code++) {
              int[] a = {code / 64, code / 16 % 4, code / 4 % 4, code % 4};
              int n = 4;
            prompt
              ok &= count == Arrays.stream(a).distinct().count();
            }
            System.out.println(ok ? "How many different values there are" : "something else");
        steps:
          - title: Summarize the inner loop
            text: |
              It sets `hit` if `a[j]` appears again at a **later** index. Earlier elements are not examined.
          - title: See which positions are counted
            text: |
              A position counts when it has no later copy. In `{4, 7, 4, 4}`, those are index 1 and index 3, so `count` is 2.
          - title: Generalize from the example
            text: |
              Every value, repeated or not, has exactly one last copy. So each different value adds exactly 1.
        takeaway: Counting only the last copy of each value counts the different values.
  - id: data-sets-and-files
    title: Data Sets and Text Files
    cards:
      - title: Question the data first
        text: |
          A correct program still misleads if its data is unsuitable. Ask what each record measures, and who or what is **missing**. If some group is left out systematically, the results can be unfair again and again, which is **algorithmic bias**. A speech program tested only on adults may keep failing for children, however many adults are added.

          Personal data also carries a **privacy** risk. Details such as a place and a time can identify someone even without a name. Keep and share only what the task needs.
      - title: A Scanner moves through a file
        text: |
          A method that opens a file can declare `throws IOException`, in case the file is missing.

          ```java
          File f = new File("words.txt");
          Scanner in = new Scanner(f);
          while (in.hasNext()) {
            System.out.println(in.next());
          }
          in.close();
          ```

          `next`, `nextInt` and `nextDouble` each **use up** one token, which ends at a space or a line break. `nextLine` uses up the rest of the line. `hasNext` only looks ahead. Reading when nothing is left throws an exception.
      - title: Split a line into fields
        text: |
          `split` cuts a string at each delimiter and returns the pieces in an array. The delimiters themselves are dropped, and a string without any gives one piece.

          ```java
          String line = "Red Sox:9:4";
          String[] p = line.split(":");
          int n = Integer.parseInt(p[1]);
          ```

          Here `p` has length 3, and `p[0]` is `"Red Sox"`. Every piece is a string, even one made of digits. `Integer.parseInt` converts `"9"` to the number 9, ready for arithmetic.
    problems:
      - id: what-the-records-can-answer
        title: A question that the data can answer
        skill: 1
        prompt: |
          A bike-share file has one record for every trip last year. Each holds only the bike's number, the start and end stations, and the start and end dates and times. Which can be determined from this file alone?
        choice:
          right: Which bike spent the most time on trips
          wrong:
            - text: Which bike was ridden the most kilometers
              why: Two stations do not reveal the route. A long ride may even end where it began.
            - text: How many different people rented a bike
              why: The records identify bikes, not riders, and one person may make many trips.
            - text: Which station turned away the most riders
              why: Someone who finds no bike makes no trip, and so leaves no record.
        steps:
          - title: Say what one record represents
            text: |
              It is one completed trip. People who wanted a bike but did not get one are not in the file at all.
          - title: Compare each question with the fields
            text: |
              Counting people needs a rider's identity, and distance needs a route or an odometer reading. Neither is recorded.
          - title: Look for a quantity that can be derived
            text: |
              The end time minus the start time gives a trip's duration. Totaling those for each bike number shows which bike spent the most time on trips.
        takeaway: A data set can answer only questions about what it records or what can be computed from that.
      - id: complaints-through-an-app
        title: Bias in a repair schedule
        skill: 1
        prompt: |
          A city sends streetlight crews to the districts with the most faults reported through its phone app. Spot checks show that districts where few people own smartphones have just as many broken lights, but rarely get a crew. Which change best addresses the cause?
        choice:
          right: Add faults found by patrols of every district
          wrong:
            - text: Collect reports from the app for another full year
              why: More data from the same source leaves out the same people, so the imbalance remains.
            - text: Remove the names of the reporters from the data
              why: That protects privacy, but it does not change which faults get reported.
            - text: Rank the districts by app reports per resident
              why: That adjusts for population, but districts with few smartphones still report too little.
        steps:
          - title: Compare what is measured with what matters
            text: |
              The city cares about broken lights, but the program counts app reports. A report needs both a broken light and someone with the app.
          - title: Decide whether the error is random or systematic
            text: |
              The same districts are undercounted every time. Collecting more of this data, or rescaling it by population, cannot supply the missing faults.
          - title: Change how the data is gathered
            text: |
              Patrols that cover every district find faults whether or not the residents own smartphones.
        takeaway: Bias that comes from how data is collected is not cured by collecting more in the same way.
      - id: publishing-clinic-visits
        title: Sharing data with the least risk
        skill: 1
        prompt: |
          A school nurse's file lists each visit with the student's name, birth date, homeroom, visit date and complaint. A programming club wants to find the month with the most visits for headaches. Which version of the data allows that with the **least** risk to privacy?
        choice:
          right: A count of headache visits for each month
          wrong:
            - text: Every record, with only the names deleted
              why: A birth date and a homeroom can easily identify a student, so the health details are still exposed.
            - text: The headache records, with ID codes for names
              why: Codes hide little while birth dates and homerooms remain, and the club needs no individual records.
            - text: A count of all the visits made in each month
              why: That protects privacy, but it cannot separate headaches from other complaints.
        steps:
          - title: List what the question really needs
            text: |
              The club must compare months by their number of headache visits. It does not need to know who made any of them.
          - title: Check whether removing names is enough
            text: |
              Few students share both a birth date and a homeroom. Classmates could match those fields to a person and read the complaint.
          - title: Share the smallest summary that still works
            text: |
              Monthly headache counts answer the question and contain no individual records. Monthly counts of all visits would lose the needed detail.
        takeaway: The safest data to share is the least detailed data that still answers the question.
      - id: split-twice
        title: A line with two kinds of delimiter
        skill: 6
        variants:
          - {name: Ana Li, m: 4, s: 35, m0: 3, s0: 50}
          - {name: Jo Park, m: 2, s: 48, m0: 5, s0: 12}
          - {name: Al Diaz, m: 6, s: 15, m0: 1, s0: 40}
        prompt: |
          A line read from a file is stored in `s`. What does this code print?

          ```java
          String s = "@{name},@{m0}:@{s0},@{m}:@{s}";
          String[] p = s.split(",");
          String[] q = p[2].split(":");
          int a = Integer.parseInt(q[0]);
          int b = Integer.parseInt(q[1]);
          System.out.print(
              a * p.length + b);
          ```
        number:
          answer: 3 * m + s
          slips:
            - value: 3 * m0 + s0
              why: That takes `p[2]` to be the second field. Indexes start at 0, so it is the third.
            - value: 2 * m + s
              why: That counts the commas for `p.length`. Two commas separate three pieces.
        run:
          java: prompt
        steps:
          - title: Cut the line at the commas only
            text: |
              The space and the colons are ordinary characters here. `p` is `{"@{name}", "@{m0}:@{s0}", "@{m}:@{s}"}`, with length 3.
          - title: Cut the chosen field again
            text: |
              `p[2]` is `"@{m}:@{s}"`. Splitting it at the colon and parsing the pieces makes `a` @{m} and `b` @{s}.
          - title: Evaluate the printed expression
            text: |
              The values are numbers now, so `+` adds.
              $$@{m} \times 3 + @{s} = @{3 * m + s}$$
        takeaway: Each call to `split` cuts at its own delimiter and numbers its pieces from zero.
      - id: tokens-are-not-lines
        title: Reading names that contain spaces
        skill: 6
        kind: chain
        variants:
          - {a: Reno, b: San, c: Jose, d: Waco}
          - {a: Mesa, b: El, c: Paso, d: Erie}
        prompt: |
          The `Scanner` `in` has just been opened on a file with these three lines.

          ```
          @{a},12
          @{b} @{c},30
          @{d},7
          ```

          What is the result of this code?

          ```java
          while (in.hasNext()) {
            String s = in.next();
            String[] p = s.split(",");
            System.out.print(p[0] + "/");
          }
          ```
        choice:
          right: It prints `@{a}/@{b}/@{c}/@{d}/`
          wrong:
            - text: It prints `@{a}/@{b} @{c}/@{d}/`
              why: That reads a whole line in each pass, as `nextLine` would. `next` stops at the space.
            - text: It prints `@{a}/@{b}/@{d}/`
              why: That skips the rest of the line after `@{b}`. The following call to `next` picks up where the last one stopped.
            - text: It prints `@{a}/`, then throws an exception
              why: A string with no comma splits into one piece, so `p[0]` still exists.
        run:
          java: |
            try (var w = new FileWriter("data.txt")) { w.write("@{a},12\n@{b} @{c},30\n@{d},7\n"); }
            Scanner in = new Scanner(new File("data.txt"));
            prompt
        steps:
          - title: Divide the file as the reading method does
            text: |
              `next` stops at spaces and line breaks, but not at commas. There are four tokens: `@{a},12`, then `@{b}`, then `@{c},30`, then `@{d},7`.
          - title: Split the token that has no comma
            text: |
              With nothing to cut, `split` returns an array whose only element is `"@{b}"`. Reading `p[0]` is safe.
          - title: Print the front piece of each token
            text: |
              Four passes print `@{a}/@{b}/@{c}/@{d}/`. Using `nextLine` would have kept the name together.
        takeaway: When a field can contain spaces, read whole lines and split them yourself.
      - id: two-reads-in-one-pass
        title: A read in the test and a read in the body
        skill: 6
        kind: chain
        variants:
          - {A: [12, 3, 5, 20, 14, 8]}
          - {A: [15, 6, 9, 11, 30, 2]}
          - {A: [18, 7, 4, 25, 13, 1]}
        prompt: |
          The `Scanner` `in` has just been opened on this file.

          ```
          @{A[1]} @{A[2]} @{A[3]}
          @{A[4]} @{A[5]} @{A[6]}
          ```

          What does the code print?

          ```java
          int sum = 0;
          while (in.hasNext()) {
            if (in.nextInt() > 10) {
              sum += in.nextInt();
            }
          }
          System.out.print(sum);
          ```
        choice:
          show: '`@{it}`'
          right: {value: 'A[2] + A[5]'}
          wrong:
            - value: A[1] + A[4] + A[5]
              why: That adds the values that are above 10. The second `nextInt` reads a new token, not the one just tested.
            - value: A[2] + A[5] + A[6]
              why: That also tests @{A[5]}, but that token was used up by the call in the body.
            - value: A[2] + A[6]
              why: That reads two tokens in every pass. When the test fails, only one is read.
        run:
          java: |
            try (var w = new FileWriter("data.txt")) { w.write("@{A[1]} @{A[2]} @{A[3]}\n@{A[4]} @{A[5]} @{A[6]}\n"); }
            Scanner in = new Scanner(new File("data.txt"));
            prompt
        steps:
          - title: Count the tokens that one pass uses
            text: |
              The test always uses one. If that value is above 10, the body uses the following one as well. Line breaks count as ordinary separators.
          - title: Move through the file without going back
            text: |
              A token that is added is never tested.

              | Tested | Added |
              |---|---|
              | @{A[1]} | @{A[2]} |
              | @{A[3]} | nothing |
              | @{A[4]} | @{A[5]} |
              | @{A[6]} | nothing |
          - title: Total what was added
            text: |
              No tokens remain, so the loop ends normally with $@{A[2]} + @{A[5]} = @{A[2] + A[5]}$.
        takeaway: Every call to `nextInt` uses up a token, so store the value if you need it twice.
      - id: partly-filled-array
        title: The lowest value read from a file
        skill: 6
        kind: chain
        variants:
          - {data: 14 9 17 11, n: 4, low: 9}
          - {data: 21 16 30 12 25, n: 5, low: 12}
        prompt: |
          The file `t.txt` holds the line `@{data}`. What is the result of this code, in a method that declares `throws IOException`?

          ```java
          File f = new File("t.txt");
          Scanner in = new Scanner(f);
          int[] a = new int[7];
          int n = 0;
          while (in.hasNext()) {
            a[n] = in.nextInt();
            n++;
          }
          in.close();
          int low = a[0];
          for (int v : a) {
            if (v < low) { low = v; }
          }
          System.out.print(n + " " + low);
          ```
        choice:
          right: It prints `@{n} 0`
          wrong:
            - text: It prints `@{n} @{low}`
              why: That searches only the values from the file. The enhanced for loop visits all 7 elements.
            - text: It prints `7 0`
              why: That keeps reading until the array is full. The loop stops when the file has no more tokens.
            - text: It throws an exception
              why: The unfilled elements are not missing. They hold the default value and can be read.
        run:
          java: |
            try (var w = new FileWriter("t.txt")) { w.write("@{data}\n"); }
            prompt
        steps:
          - title: Find what stops the reading loop
            text: |
              `hasNext` becomes false after @{n} tokens. So `n` is @{n}, and only indexes 0 to @{n - 1} have been assigned.
          - title: Write out the rest of the array
            text: |
              Its length is fixed at 7, and the other @{7 - n} elements still hold the default 0.
          - title: See what the search visits
            text: |
              The enhanced for loop knows nothing about `n`. It reaches those zeros, so `low` ends as 0. An indexed loop with `k < n` would find @{low}.
        takeaway: When an array is only partly filled, traverse it up to the count and not up to its length.
