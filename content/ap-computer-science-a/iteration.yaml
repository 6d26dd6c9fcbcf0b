skills:
  - Trace a while loop, and spot infinite loops and off-by-one errors
  - Convert between for loops and while loops
  - Complete and debug loops that total, count, find extremes or take digits apart
  - Trace loops that search, count or rebuild a string
  - Predict and produce the output of nested loops
  - Count how many times a statement inside loops runs
lessons:
  - id: while-and-for
    title: While Loops and For Loops
    cards:
      - title: Test, run the body, test again
        text: |
          A `while` loop tests its condition **before** each pass, so it may run zero times. Once a pass starts, the whole body runs, even if the condition becomes false partway through.

          ```java
          int n = 50;
          while (n > 5) {
            n /= 3;
          }
          ```

          Here `n` goes from 50 to 16 to 5, and `5 > 5` ends the loop. Just after a loop like this, you know one thing for certain: its whole condition is false.
      - title: A for loop is a packaged while
        text: |
          The header of a `for` loop holds a start, a test and an update. The start runs once. The test runs before every pass, and the update runs **after** the body. These two loops both print `147`.

          ```java
          for (int k = 1; k < 9; k += 3) {
            System.out.print(k);
          }

          int j = 1;
          while (j < 9) {
            System.out.print(j);
            j += 3;
          }
          ```

          To compare two loops, compare the first value used, the step and the last value used.
      - title: Two classic loop errors
        text: |
          An **off-by-one error** runs one pass too many or too few. It often shows only when a value lands exactly on the limit, where `<` and `<=` differ.

          An **infinite loop** has a condition that never becomes false. If the variables return to values that they have had before, the same passes will repeat forever.

          ```java
          while (n >= 0) {
            n /= 2;
          }
          ```

          From 5, `n` becomes 2, 1, 0, and then 0 again.
    problems:
      - id: closing-gap
        title: Two values that move toward each other
        skill: 1
        variants:
          - {a: 2, b: 22}
          - {a: 5, b: 30}
          - {a: 1, b: 16}
        let:
          n: (b - a) / 5
        prompt: |
          What does this code print?

          ```java
          int lo = @{a};
          int hi = @{b};
          while (lo <= hi) {
            lo += 3;
            hi -= 2;
          }
          System.out.print(lo + hi);
          ```
        number:
          answer: a + b + n + 1
          slips:
            - value: a + b + n
              why: That stops when the two values are equal. The test uses `<=`, so one more pass runs.
            - value: a + b + n + 3
              why: That leaves the loop as soon as `lo` passes `hi`. The rest of the body still runs before the next test.
        run:
          java: prompt
        steps:
          - title: See what one pass does to the gap
            text: |
              `lo` rises by 3 and `hi` falls by 2, so the gap of @{b - a} shrinks by 5 in each pass.
          - title: Apply the test when the gap closes
            text: |
              After @{n} passes, both variables hold @{a + 3 * n}. Equal values satisfy `<=`, so the loop continues.
          - title: Complete the last pass
            text: |
              Both updates run, and only then does the test fail. The sum is $@{a + 3 * n + 3} + @{b - 2 * n - 2} = @{a + b + n + 1}$.
        takeaway: A loop checks its condition only between passes, never in the middle of its body.
      - id: unpack-a-for-loop
        title: Rewriting a for loop with while
        skill: 2
        variants:
          - {n: 40, d: 3}
          - {n: 90, d: 4}
        prompt: |
          Arrange the lines so that they change `sum` exactly as this loop does.

          ```java
          for (int k = @{n}; k > 0; k /= @{d}) {
            sum += k;
          }
          ```
        order:
          - text: '`int k = @{n};`'
            why: The start runs once, before any test.
          - text: '`while (k > 0) {`'
            why: The test needs `k` to exist, and it guards every pass.
          - text: '`sum += k;`'
            why: The body uses the value that has just passed the test.
          - text: '`k /= @{d};`'
            why: The update follows the body, or the starting value would never be added.
          - text: '`}`'
            why: The update must be inside the loop, or `k` would never change.
        steps:
          - title: Separate what runs once from what repeats
            text: |
              The declaration of `k` runs once, so it goes above the loop. The test becomes the condition of the `while`.
          - title: Order the repeated statements
            text: |
              A `for` loop runs its update after its body, although the update is written above it. So `sum += k;` precedes `k /= @{d};`.
          - title: Check the first value that is added
            text: |
              Both versions begin by adding @{n}. With the two statements swapped, the sum would begin at @{floor(n / d)}.
        takeaway: When a `for` becomes a `while`, its update moves to the very end of the body.
      - id: header-for-an-early-update
        title: A for header that matches a while loop
        skill: 2
        variants:
          - {a: 2, d: 3, b: 14}
          - {a: 1, d: 4, b: 17}
        prompt: |
          These two loops should print the same output.

          ```java
          int j = @{a};
          while (j < @{b}) {
            j += @{d};
            System.out.print(j + " ");
          }

          for (/* header */) {
            System.out.print(k + " ");
          }
          ```

          Which header is needed?
        choice:
          right: '`int k = @{a + d}; k <= @{b}; k += @{d}`'
          wrong:
            - text: '`int k = @{a}; k < @{b}; k += @{d}`'
              why: That copies the three parts directly, but this `while` loop updates before it prints.
            - text: '`int k = @{a + d}; k < @{b}; k += @{d}`'
              why: That starts correctly but omits @{b}, which the `while` loop prints after testing @{b - d}.
            - text: '`int k = @{a}; k <= @{b}; k += @{d}`'
              why: That ends correctly but also prints @{a}, which the `while` loop changes before printing.
        run:
          java: |
            String want = "";
            int j = @{a};
            while (j < @{b}) { j += @{d}; want += j + " "; }
            for (int start : new int[] {@{a}, @{a + d}}) for (String op : List.of("<", "<=")) {
              String got = "";
              for (int k = start; op.equals("<") ? k < @{b} : k <= @{b}; k += @{d}) got += k + " ";
              if (got.equals(want)) System.out.println("int k = " + start + "; k " + op + " @{b}; k += @{d}");
            }
        steps:
          - title: Find the first value that is printed
            text: |
              `j` is increased before the print statement, so the output starts at @{a + d}, not @{a}.
          - title: Find the last value that is printed
            text: |
              The last value to pass `j < @{b}` is @{b - d}. That pass raises `j` to @{b} and prints it.
          - title: Write a header for those values
            text: |
              The `for` loop prints the very value that it tests. It must start at @{a + d}, step by @{d}, and let @{b} pass, which takes `<=`.
        takeaway: Match loops by the values that they use, not by copying their starts and tests.
      - id: true-after-the-loop
        title: What is known when a loop ends
        skill: 1
        kind: chain
        variants:
          - {g: 50}
          - {g: 80}
        prompt: |
          The `int` variables `fuel` and `km` each start with some value from 0 to 100.

          ```java
          while (fuel > 0 && km < @{g}) {
            fuel -= 2;
            km += 7;
          }
          ```

          Which expression **must** be true just after the loop?
        choice:
          right: '`fuel <= 0 || km >= @{g}`'
          wrong:
            - text: '`fuel <= 0 && km >= @{g}`'
              why: The loop stops as soon as either test fails. With plenty of fuel, only the distance test does.
            - text: '`fuel == 0 || km == @{g}`'
              why: The updates can jump over the limits. A `fuel` of 1 becomes −1 without ever being 0.
            - text: '`fuel < 0 || km > @{g}`'
              why: Landing exactly on a limit also ends the loop, as when `fuel` goes from 2 to 0.
        run:
          java: |
            String[] option = {"fuel <= 0 || km >= @{g}", "fuel <= 0 && km >= @{g}", "fuel == 0 || km == @{g}", "fuel < 0 || km > @{g}"};
            for (int v = 0; v < 4; v++) {
              boolean ok = true;
              for (int f = 0; f <= 100; f++) for (int d = 0; d <= 100; d++) {
                int fuel = f, km = d;
            prompt
                ok &= new boolean[] {fuel <= 0 || km >= @{g}, fuel <= 0 && km >= @{g}, fuel == 0 || km == @{g}, fuel < 0 || km > @{g}}[v];
              }
              if (ok) System.out.println(option[v]);
            }
        steps:
          - title: Use the reason that the loop stopped
            text: |
              The only way out is for the condition to be false. So `!(fuel > 0 && km < @{g})` holds afterward.
          - title: Move the negation inside
            text: |
              By De Morgan's law, at least one test has failed: `fuel <= 0 || km >= @{g}`.
          - title: Check that nothing more is promised
            text: |
              Start `km` at 0. A `fuel` of 1 ends as −1 and a `fuel` of 2 ends as 0, both with `km` at only 7. So a limit may be passed or just reached, and the other may be far away.
        takeaway: After a loop, the negation of its whole condition is true.
      - id: start-that-never-ends
        title: A starting value that never finishes
        skill: 1
        kind: chain
        variants:
          - {bad: 12, path: '12, 6, 3, 6', p: 10, q: 7, r: 13}
          - {bad: 18, path: '18, 9, 12, 6, 3, 6', p: 20, q: 11, r: 29}
          - {bad: 15, path: '15, 18, 9, 12, 6, 3, 6', p: 40, q: 17, r: 61}
        prompt: |
          For which starting value of the `int` variable `n` does this loop run forever?

          ```java
          while (n != 1) {
            if (n % 2 == 0) {
              n /= 2;
            } else {
              n += 3;
            }
          }
          ```
        choice:
          right: '`@{bad}`'
          wrong:
            - text: '`@{p}`'
              why: Halving leads to the odd value 5, but that is no dead end. It becomes 8 and then halves down to 1.
            - text: '`@{q}`'
              why: This value rises more than once, but it never repeats. It reaches 10, 5, 8, 4, 2 and 1.
            - text: '`@{r}`'
              why: An odd value does not keep growing. Adding 3 gives @{r + 3}, which halves all the way to 1.
        run:
          java: |
            for (int start : new int[] {@{bad}, @{p}, @{q}, @{r}}) {
              var seen = new HashSet<Integer>();
              int n = start;
              while (n != 1 && seen.add(n)) n = n % 2 == 0 ? n / 2 : n + 3;
              if (n != 1) System.out.println(start);
            }
        steps:
          - title: Decide what would prove that the loop is endless
            text: |
              Each pass depends only on `n`. If a value comes back before 1 is reached, the same values will repeat forever.
          - title: Trace until you reach 1 or a repeat
            text: |
              From @{bad}, the values are @{path}. Now 6 and 3 alternate without end. The other three starts all reach 8, and then 4, 2 and 1.
          - title: See why that start is different
            text: |
              Halving an even multiple of 3, or adding 3 to an odd one, gives another multiple of 3. So from @{bad}, `n` can never be 1.
        takeaway: A loop whose variables return to an earlier state will never end.
      - id: largest-power-that-fits
        title: When a doubling loop is wrong
        skill: 1
        kind: chain
        prompt: |
          For `n` from 1 to 1000, this method should return the largest power of 2 (1, 2, 4, 8 and so on) that is less than or equal to `n`.

          ```java
          public static int fit(int n) {
            int p = 1;
            while (p < n) {
              p *= 2;
            }
            return p / 2;
          }
          ```

          For exactly which values of `n` is its result wrong?
        choice:
          right: Every power of 2
          wrong:
            - text: The value 1 only
              why: The method does fail for 1, but not just because the loop is skipped. For 8, it returns 4.
            - text: Every even value
              why: Being even is not the cause. For 6, `p` overshoots to 8 and the method correctly returns 4.
            - text: All but the powers of 2
              why: That would be so if the method returned `p`. Halving corrects the overshoot for those values.
        run:
          java: |
            class T {
            prompt
            }
            boolean ok = true;
            for (int n = 1; n <= 1000; n++) ok &= (T.fit(n) != Integer.highestOneBit(n)) == (Integer.bitCount(n) == 1);
            System.out.println(ok ? "Every power of 2" : "another set");
        steps:
          - title: Work out what the return statement assumes
            text: |
              Halving `p` undoes one pass. That is right only if the loop has gone one power of 2 **past** `n`.
          - title: Find when the loop does not go past
            text: |
              It stops at the first `p` that is greater than or equal to `n`. Equality is possible exactly when `n` is a power of 2.
          - title: Test both kinds of value
            text: |
              The table confirms it. Changing the test to `p <= n` would fix the method.

              | `n` | Last `p` | Returns | Wanted |
              |---|---|---|---|
              | 1 | 1 | 0 | 1 |
              | 6 | 8 | 4 | 4 |
              | 8 | 8 | 4 | 8 |
        takeaway: To find an off-by-one error, try the inputs that make the two sides of the loop test equal.
  - id: digit-and-string-loops
    title: Loops over Digits and Strings
    cards:
      - title: Take a number apart
        text: |
          `n % 10` reads the last digit and `n /= 10` removes it, so this loop visits the digits from **right to left**.

          ```java
          int sum = 0;
          while (n > 0) {
            sum += n % 10;
            n /= 10;
          }
          ```

          For 305 it adds 5, 0 and 3. A total or a count starts at 0. A running maximum or minimum must start at one of the actual values, or at a value that cannot wrongly beat them.
      - title: Slide a window along a string
        text: |
          `s.substring(k, k + 1)` is the character at index `k`. A wider window has fewer places to start, because its end index may not exceed `s.length()`.

          ```java
          String s = "moon";
          for (int k = 0; k < 3; k++) {
            System.out.println(
                s.substring(k, k + 2));
          }
          ```

          This prints `mo`, `oo` and `on`. To build a new string, start with `""`. Then `r = r + c` adds at the back, while `r = c + r` adds at the front and so reverses the order.
      - title: Test the ends
        text: |
          Most loop bugs live at the edges. To check an algorithm, put the interesting item **first**, put it **last**, and leave it out altogether.

          Suppose that a loop counts words by adding 1 at each space. It handles every word that is followed by a space, but `"go team"` gives 1. Nothing comes after the last word to trigger the count.

          If a loop changes the string that it is searching, write out the new string after every pass.
    problems:
      - id: rebuild-from-digits
        title: Building a number from some digits
        skill: 3
        variants:
          - {n: 52738, D: [3, 7, 5], ev: 82}
          - {n: 94161, D: [1, 1, 9], ev: 64}
          - {n: 36529, D: [9, 5, 3], ev: 26}
        prompt: |
          What does this code print?

          ```java
          int n = @{n};
          int r = 0;
          while (n > 0) {
            int d = n % 10;
            if (d % 2 != 0) {
              r = r * 10 + d;
            }
            n /= 10;
          }
          System.out.print(r);
          ```
        number:
          answer: 100 * D[1] + 10 * D[2] + D[3]
          slips:
            - value: 100 * D[3] + 10 * D[2] + D[1]
              why: That keeps the digits in their written order. The loop meets them from right to left.
            - value: ev
              why: That keeps the even digits. A remainder other than 0 means that the digit is odd.
        run:
          java: prompt
        steps:
          - title: Find the order in which the digits arrive
            text: |
              Each pass reads the last digit and removes it, so the loop works through @{n} from right to left.
          - title: Keep those that pass the test
            text: |
              `d % 2 != 0` selects the odd digits. In order of arrival, they are @{D}.
          - title: Follow the growing result
            text: |
              `r * 10 + d` attaches a digit at the right end. So `r` becomes @{D[1]}, then @{10 * D[1] + D[2]}, then @{100 * D[1] + 10 * D[2] + D[3]}.
        takeaway: Peeling digits off the right of one number and attaching them to the right of another reverses them.
      - id: front-and-back
        title: Adding letters at both ends
        skill: 4
        variants:
          - {w: CLOUD}
          - {w: BRICK}
        let:
          a: w[1:1]
          b: w[2:2]
          c: w[3:3]
          d: w[4:4]
          f: w[5:5]
        prompt: |
          What does this code print?

          ```java
          String s = "@{w}";
          String r = "";
          for (int k = 0; k < 5; k++) {
            String c = s.substring(k, k+1);
            if (k % 2 == 0) {
              r = r + c;
            } else {
              r = c + r;
            }
          }
          System.out.print(r);
          ```
        choice:
          right: '`@{d}@{b}@{a}@{c}@{f}`'
          wrong:
            - text: '`@{b}@{d}@{a}@{c}@{f}`'
              why: That keeps the front letters in their original order. @{d} arrives later, so it goes in front of @{b}.
            - text: '`@{f}@{c}@{a}@{b}@{d}`'
              why: That numbers the letters from 1, which swaps the two branches. @{a} is at the even index 0.
            - text: '`@{b}@{a}@{d}@{c}@{f}`'
              why: That puts a letter just before its neighbor. `c + r` puts it before the whole string.
        run:
          java: prompt
        steps:
          - title: Read what each branch does with a letter
            text: |
              At an even index, `r + c` puts the letter at the back. At an odd index, `c + r` puts it at the very front.
          - title: Rebuild the string pass by pass
            text: |
              Each row starts from the string in the row above.

              | `k` | End | `r` |
              |---|---|---|
              | 0 | back | `@{a}` |
              | 1 | front | `@{b}@{a}` |
              | 2 | back | `@{b}@{a}@{c}` |
              | 3 | front | `@{d}@{b}@{a}@{c}` |
              | 4 | back | `@{d}@{b}@{a}@{c}@{f}` |
          - title: Check the overall pattern
            text: |
              The letters from odd indexes come first, reversed. Those from even indexes follow in their original order.
        takeaway: Letters added at the front of a string end up in the reverse of their arrival order.
      - id: start-for-an-extreme
        title: Starting a search for an extreme digit
        skill: 3
        variants:
          - {goal: smallest, op: '<', key: twothree, safe: 9, bad: 0}
          - {goal: largest, op: '>', key: onethree, safe: 0, bad: 9}
        prompt: |
          This code should leave the **@{goal}** digit of the positive integer `n` in `best`.

          ```java
          int best = /* start */;
          while (n > 0) {
            if (n % 10 @{op} best) {
              best = n % 10;
            }
            n /= 10;
          }
          ```

          Which starting values make it work for every such `n`?

          I. `0`

          II. `9`

          III. `n % 10`
        choice:
          pick: key
          options:
            - id: three
              text: III only
              why: Starting at @{safe} is safe too, because every digit either equals it or replaces it.
            - id: onethree
              text: I and III only
              why: A start of 0 suits a search for the largest digit. No digit is less than 0, so here it would never be replaced.
            - id: twothree
              text: II and III only
              why: A start of 9 suits a search for the smallest digit. No digit is greater than 9, so here it would never be replaced.
            - id: all
              text: I, II and III
              why: The loop does not correct every start. For 465, a start of @{bad} is still there at the end.
        run:
          java: |
            String[] name = {"one", "two", "three"};
            for (int v = 0; v < 3; v++) {
              boolean ok = true;
              for (int s = 1; s < 2000; s++) {
                int n = s, best = new int[] {0, 9, n % 10}[v];
                while (n > 0) { if (n % 10 @{op} best) best = n % 10; n /= 10; }
                char[] d = ("" + s).toCharArray();
                Arrays.sort(d);
                ok &= best == d["@{goal}".equals("smallest") ? 0 : d.length - 1] - '0';
              }
              if (ok) System.out.print(name[v]);
            }
        steps:
          - title: Say how a starting value can spoil the search
            text: |
              The start competes with the real digits. It gives a wrong result only if it beats all of them.
          - title: Test the two constants
            text: |
              For 465, no digit satisfies `n % 10 @{op} @{bad}`, so a start of @{bad} is wrongly kept. A start of @{safe} can never beat a digit, so it is harmless.
          - title: Test the start that comes from the data
            text: |
              `n % 10` is one of the digits. If nothing replaces it, it really is the @{goal}. So @{safe} and `n % 10` both work.
        takeaway: Start an extreme at an actual value, or at the worst value that is possible.
      - id: last-window
        title: The bound for counting a pattern
        skill: 4
        kind: chain
        prompt: |
          This code should count the places where the nonempty string `t` occurs in `s`, including places that overlap.

          ```java
          int n = s.length();
          int w = t.length();
          int count = 0;
          for (int k = 0; /* test */; k++) {
            String p = s.substring(k, k+w);
            if (p.equals(t)) {
              count++;
            }
          }
          ```

          Which test always makes it work?
        choice:
          right: '`k <= n - w`'
          wrong:
            - text: '`k < n - w`'
              why: That stops one window early, so it misses a match at the very end of `s`.
            - text: '`k <= n - 1`'
              why: That keeps `k` in range but not `k + w`. It throws an exception when `t` has two or more characters.
            - text: '`k <= n - w + 1`'
              why: There are `n - w + 1` windows, but they are numbered from 0. This tries one more and throws an exception.
        run:
          java: |
            String s = "aabaaa", t = "aa";
            int n = s.length(), w = t.length();
            String[] option = {"k <= n - w", "k < n - w", "k <= n - 1", "k <= n - w + 1"};
            for (int v = 0; v < 4; v++)
              try {
                int count = 0;
                for (int k = 0; new boolean[] {k <= n - w, k < n - w, k <= n - 1, k <= n - w + 1}[v]; k++)
                  if (s.substring(k, k + w).equals(t)) count++;
                if (count == 3) System.out.println(option[v]);
              } catch (StringIndexOutOfBoundsException e) {}
        steps:
          - title: Find the largest end index that is allowed
            text: |
              `substring` stops before its second argument, so that argument may equal the length. The last window has `k + w` equal to `n`.
          - title: Solve for the last start
            text: |
              That window starts at `n - w`. It could be a match, so the test must include it: `k <= n - w`.
          - title: Check the tightest case
            text: |
              If `s` and `t` are both `"ab"`, then `n - w` is 0. The loop runs once, with `k` at 0, and finds the one match.
        takeaway: A window of width w in a string of length n can start anywhere from 0 through n − w.
      - id: remove-until-gone
        title: Removing a pair again and again
        skill: 4
        kind: chain
        variants:
          - {s: baabbcab, s1: babcab, s2: bcab, s3: bc, k1: 2, k2: 1, k3: 2, once: babc, single: bbbcb}
          - {s: caabbaab, s1: cabaab, s2: caab, s3: ca, k1: 2, k2: 1, k3: 2, once: caba, single: cbbb}
        prompt: |
          What does this code print?

          ```java
          String s = "@{s}";
          int k = s.indexOf("ab");
          while (k >= 0) {
            s = s.substring(0, k)
                + s.substring(k + 2);
            k = s.indexOf("ab");
          }
          System.out.print(s);
          ```
        choice:
          right: '`@{s3}`'
          wrong:
            - text: '`@{once}`'
              why: That removes only the pairs in the original string. Closing the first gap forms a new `"ab"`, which is found too.
            - text: '`@{s1}`'
              why: That stops after one removal. The loop searches again until `indexOf` returns −1.
            - text: '`@{single}`'
              why: That removes only the a of each match. Resuming at `k + 2` skips both letters.
        run:
          java: prompt
        steps:
          - title: Say what one pass does
            text: |
              It joins the text before index `k` to the text from `k + 2` on, which cuts out the leftmost `"ab"`.
          - title: Search the new string from its start each time
            text: |
              The first cut brings an a and a b together, so the next match is further left than the last.

              | Before | `k` | After |
              |---|---|---|
              | `@{s}` | @{k1} | `@{s1}` |
              | `@{s1}` | @{k2} | `@{s2}` |
              | `@{s2}` | @{k3} | `@{s3}` |
          - title: Confirm that the loop ends
            text: |
              `"@{s3}"` has no match, so `k` becomes −1 and that string is printed.
        takeaway: Removing part of a string can create a match that was not there before.
      - id: longest-streak-bug
        title: A flaw in finding the longest streak
        skill: 3
        kind: chain
        variants:
          - {bad: WLLWWW, got: 1, want: 3, front: WWWLLW, tie: WWLLWW, mid: LWWWLL}
          - {bad: WWLWWWW, got: 2, want: 4, front: WWWWLWW, tie: WWWLWWW, mid: WLWWWLL}
        prompt: |
          The string `s` records wins (W) and losses (L). This code should leave the length of the longest run of wins in `best`.

          ```java
          int n = s.length();
          int run = 0;
          int best = 0;
          for (int k = 0; k < n; k++) {
            String c = s.substring(k, k+1);
            if (c.equals("W")) {
              run++;
            } else {
              if (run > best) {
                best = run;
              }
              run = 0;
            }
          }
          ```

          For which `s` does it give the wrong result?
        choice:
          right: '`"@{bad}"`'
          wrong:
            - text: '`"@{front}"`'
              why: A run at the very start is handled correctly, because a loss follows it and records it.
            - text: '`"@{tie}"`'
              why: The final run is never recorded, but an equally long one already was, so the error stays hidden.
            - text: '`"@{mid}"`'
              why: Two losses in a row do no harm. The second compares a run of 0, which does not replace `best`.
        run:
          java: |
            for (String s : List.of("@{bad}", "@{front}", "@{tie}", "@{mid}")) {
            prompt
              if (best != Arrays.stream(s.split("L")).mapToInt(String::length).max().getAsInt())
                System.out.println('"' + s + '"');
            }
        steps:
          - title: Find when the record is updated
            text: |
              `best` changes only in the `else` branch, so a run is compared with the record only when a loss ends it.
          - title: Identify the run that is never compared
            text: |
              If the string ends in W, its final run is still in `run` when the loop stops.
          - title: Make that run matter
            text: |
              The error shows only if the final run is longer than every earlier one. For `"@{bad}"`, `best` ends as @{got} in place of @{want}.
        takeaway: A loop that records a group when the next one begins needs extra care for the last group.
  - id: nested-loops
    title: Nested Loops and Counting Passes
    cards:
      - title: The inner loop runs in full
        text: |
          For **each** pass of an outer loop, the inner loop runs from its start to its finish. Its header may use the outer variable.

          ```java
          for (int r = 1; r <= 3; r++) {
            for (int c = 1; c <= r; c++) {
              System.out.print(r);
            }
            System.out.print(" ");
          }
          ```

          This prints `1 22 333`. The outer loop sets the number of groups, and the inner loop sets the length of each. Always check which variable is being printed.
      - title: Multiply, or add row by row
        text: |
          If the inner loop always makes the same number of passes, multiply that by the number of outer passes. If its bounds depend on the outer variable, find its count for each outer value and **add**.

          Counting by ones from `a` while below `b` takes `b - a` passes, and one more with `<=`. For other updates, list the values. Tripling from 1 while below 30 gives 1, 3, 9 and 27, so 4 passes.

          A variable declared before both loops keeps its value from one outer pass to the next.
    problems:
      - id: four-inner-headers
        title: Four inner loops and their totals
        skill: 6
        variants:
          - {n: 5}
          - {n: 7}
        prompt: |
          Match each inner header to the total number of times that `count++` runs.

          ```java
          for (int r = 0; r < @{n}; r++) {
            for (int /* header */) {
              count++;
            }
          }
          ```
        match:
          - left: '`c = 0; c < r; c++`'
            right: '@{n * (n - 1) / 2}'
            why: The counts rise from 0 to @{n - 1}.
          - left: '`c = r; c < @{n}; c++`'
            right: '@{n * (n + 1) / 2}'
            why: The counts fall from @{n} to 1.
          - left: '`c = 1; c < @{n}; c++`'
            right: '@{n * (n - 1)}'
            why: Each of the @{n} outer passes has @{n - 1} inner passes.
          - left: '`c = r; c <= r; c++`'
            right: '@{n}'
            why: The inner loop runs exactly once for each value of `r`.
        run:
          java: |
            int[] count = new int[4];
            for (int r = 0; r < @{n}; r++) {
              for (int c = 0; c < r; c++) count[0]++;
              for (int c = r; c < @{n}; c++) count[1]++;
              for (int c = 1; c < @{n}; c++) count[2]++;
              for (int c = r; c <= r; c++) count[3]++;
            }
            for (int x : count) System.out.println(x);
        steps:
          - title: Multiply where the inner count is fixed
            text: |
              The outer loop makes @{n} passes. Going from 1 while below @{n} always takes @{n - 1} passes, for $@{n} \times @{n - 1} = @{n * (n - 1)}$. Going from `r` through `r` takes one, for @{n}.
          - title: Add the counts for the loop that stops at r
            text: |
              It makes `r` passes, so none at first. The integers from 0 to @{n - 1} add up to @{n * (n - 1) / 2}.
          - title: Add the counts for the loop that runs from r to the limit
            text: |
              It makes `@{n} - r` passes. The integers from @{n} down to 1 add up to @{n * (n + 1) / 2}.
        takeaway: Find the inner count for the first and last outer passes, and the pattern between them follows.
      - id: shrinking-groups
        title: Groups printed by two loops
        skill: 5
        variants:
          - {n: 5, out: '135 24 35', strict: '13 24 3', outer: '111 22 33', reset: '135 135 135'}
          - {n: 6, out: '135 246 35', strict: '135 24 35', outer: '111 222 33', reset: '135 135 135'}
        prompt: |
          What does this code print?

          ```java
          for (int r = 1; r < 4; r++) {
            int c = r;
            while (c <= @{n}) {
              System.out.print(c);
              c += 2;
            }
            System.out.print(" ");
          }
          ```
        choice:
          right: '`@{out}`'
          wrong:
            - text: '`@{strict}`'
              why: That leaves out @{n}, but the inner test uses `<=`.
            - text: '`@{outer}`'
              why: That prints `r` in each pass. The statement prints `c`, which changes within a group.
            - text: '`@{reset}`'
              why: That restarts `c` at 1 each time. It restarts at the current value of `r`.
        run:
          java: prompt
        steps:
          - title: Count the groups
            text: |
              `r` takes the values 1, 2 and 3. The space is printed once for each, after the inner loop.
          - title: Describe one group
            text: |
              `c` starts afresh at `r` and rises by 2 for as long as it is at most @{n}. Changing `c` does not affect `r`.
          - title: Write the groups in order
            text: |
              Starting from 1, from 2 and from 3 gives `@{out}`.
        takeaway: Describe the inner loop in terms of the outer variable, then substitute each outer value.
      - id: header-for-a-pattern
        title: The inner loop behind a pattern
        skill: 5
        prompt: |
          This code should print the four lines shown below it.

          ```java
          for (int r = 0; r < 4; r++) {
            for (/* header */) {
              System.out.print(c);
            }
            System.out.println();
          }
          ```

          ```
          4321
          432
          43
          4
          ```

          Which header is needed?
        choice:
          right: '`int c = 4; c > r; c--`'
          wrong:
            - text: '`int c = 4; c >= r; c--`'
              why: That would suit an outer loop that starts at 1. With `r` at 0, the top line would be `43210`.
            - text: '`int c = 4 - r; c > 0; c--`'
              why: That gives the right lengths but shortens each line at its start, so the second line is `321`.
            - text: '`int c = 4; c >= 4 - r; c--`'
              why: That prints the right lines in the opposite order, beginning with `4`.
        run:
          java: |
            String[] option = {"int c = 4; c > r; c--", "int c = 4; c >= r; c--", "int c = 4 - r; c > 0; c--", "int c = 4; c >= 4 - r; c--"};
            for (int v = 0; v < 4; v++) {
              String got = "";
              for (int r = 0; r < 4; r++) {
                for (int c = v == 2 ? 4 - r : 4; new boolean[] {c > r, c >= r, c > 0, c >= 4 - r}[v]; c--) got += c;
                got += "/";
              }
              if (got.equals("4321/432/43/4/")) System.out.println(option[v]);
            }
        steps:
          - title: Find what all the lines share
            text: |
              Each begins with 4 and counts down by one. So the start is `c = 4` and the update is `c--`, and neither involves `r`.
          - title: Relate the end of each line to r
            text: |
              For `r` equal to 0, 1, 2 and 3, the last digits are 1, 2, 3 and 4. Each line ends at `r + 1`.
          - title: Turn the last value into a test
            text: |
              The test must accept `r + 1` and reject `r`, so it is `c > r`.
        takeaway: The part of a pattern that changes from line to line tells you which part of the header uses the outer variable.
      - id: doubling-inner-loop
        title: Counting passes when the inner variable doubles
        skill: 6
        kind: chain
        variants:
          - {n: 9}
          - {n: 11}
          - {n: 14}
        prompt: |
          How many times does `count++` run?

          ```java
          for (int r = 1; r <= @{n}; r++) {
            for (int c = 1; c < r; c *= 2) {
              count++;
            }
          }
          ```
        choice:
          show: '@{it}'
          right: {value: 17 + 4 * (n - 8)}
          wrong:
            - value: 21 + 4 * (n - 8)
              why: That also counts a pass when `c` equals `r`, at 1, 2, 4 and 8. The test is strict.
            - value: 4 * n
              why: That gives every outer pass the 4 inner passes of the last one. Smaller values of `r` have fewer.
            - value: n * (n + 1) / 2
              why: That gives the inner loop `r` passes, as if it counted by ones. Doubling reaches the limit sooner.
        run:
          java: |
            int count = 0;
            prompt
            System.out.println(count);
        steps:
          - title: List the values that the inner variable can take
            text: |
              `c` runs through 1, 2, 4, 8 and so on. The inner loop makes one pass for each of these that is **less than** `r`.
          - title: Group the outer values by their inner count
            text: |
              The count goes up just after each power of 2.

              | `r` | Passes each | Subtotal |
              |---|---|---|
              | 1 | 0 | 0 |
              | 2 | 1 | 1 |
              | 3 to 4 | 2 | 4 |
              | 5 to 8 | 3 | 12 |
              | 9 to @{n} | 4 | @{4 * (n - 8)} |
          - title: Add the subtotals
            text: |
              The inner counts differ, so we add them and do not multiply.
              $$1 + 4 + 12 + @{4 * (n - 8)} = @{17 + 4 * (n - 8)}$$
        takeaway: When an inner count changes only now and then, group the outer passes that share a count.
      - id: counter-not-reset
        title: An inner counter declared outside
        skill: 6
        kind: chain
        variants:
          - {n: 4, m: 3}
          - {n: 5, m: 4}
          - {n: 6, m: 2}
        prompt: |
          How many stars does this code print?

          ```java
          int c = 0;
          for (int r = 1; r <= @{n}; r++) {
            while (c < @{m} * r) {
              System.out.print("*");
              c++;
            }
            c--;
          }
          ```
        choice:
          show: '@{it}'
          right: {value: m + (n - 1) * (m + 1)}
          wrong:
            - value: m * n * (n + 1) / 2
              why: That restarts `c` at 0 in each outer pass. It is set to 0 only once, before both loops.
            - value: m * n
              why: That overlooks `c--`, which gives every later inner loop one more step to climb.
            - value: n * (m + 1)
              why: That gives the opening pass an extra star too, but `c--` has not yet run at that point.
        run:
          java: |
            var screen = System.out;
            var text = new ByteArrayOutputStream();
            System.setOut(new PrintStream(text));
            prompt
            screen.println(text.size());
        steps:
          - title: Trace the opening pass of the outer loop
            text: |
              `c` climbs from 0 to @{m}, printing @{m} stars. Then `c--` leaves it at @{m - 1}.
          - title: Carry the counter into the next pass
            text: |
              Nothing resets `c`, so it climbs from @{m - 1} to @{2 * m}, which prints @{m + 1} stars. Every later pass also starts one below the old limit and ends @{m} above it.
          - title: Total the passes
            text: |
              There are @{n - 1} passes after the opening one.
              $$@{m} + @{n - 1} \times @{m + 1} = @{m + (n - 1) * (m + 1)}$$
        takeaway: An inner loop starts over only if something inside the outer loop resets its variable.
      - id: matching-letter-pairs
        title: Comparing letters with two indexes
        skill: 6
        kind: chain
        variants:
          - {w: pepper, n: 6, P: 4, story: 'The three copies of p make 3 pairs, and the two copies of e make 1'}
          - {w: assess, n: 6, P: 6, story: 'Only s repeats, and its four copies make 6 pairs'}
          - {w: referee, n: 7, P: 7, story: 'The four copies of e make 6 pairs, and the two copies of r make 1'}
        prompt: |
          How many times does `count++` run?

          ```java
          String s = "@{w}";
          int n = s.length();
          for (int j = 0; j < n; j++) {
            String a = s.substring(j, j+1);
            for (int k = j; k < n; k++) {
              String b =
                  s.substring(k, k+1);
              if (a.equals(b)) {
                count++;
              }
            }
          }
          ```
        choice:
          show: '@{it}'
          right: {value: n + P}
          wrong:
            - value: P
              why: That starts `k` at `j + 1`. It starts at `j`, so every letter is also compared with itself.
            - value: n + 2 * P
              why: That counts each matching pair in both orders. The index `k` is never less than `j`.
            - value: n * (n + 1) / 2
              why: That is how often the condition is tested. `count++` runs only when the letters match.
        run:
          java: |
            int count = 0;
            prompt
            System.out.println(count);
        steps:
          - title: Describe the pairs of positions that are visited
            text: |
              `k` runs from `j` to the end. So each position meets itself once and each later position once.
          - title: Count the matches in which the indexes are equal
            text: |
              A letter always equals itself, which gives @{n} matches.
          - title: Add the matches between different positions
            text: |
              @{story}. The total is $@{n} + @{P} = @{n + P}$.
        takeaway: The inner loop's start decides whether items meet themselves, and whether a pair is met once or twice.
