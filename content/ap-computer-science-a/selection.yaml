skills:
  - Evaluate Boolean expressions made with relational operators
  - Trace if and if-else statements
  - Find the branch that runs in nested and else-if statements
  - Evaluate compound conditions, including short circuits
  - Show that conditions are equivalent with De Morgan's laws or a truth table
  - Compare objects with equals, == and null checks
lessons:
  - id: comparisons-and-if
    title: Comparisons and If Statements
    cards:
      - title: A comparison is a value
        text: |
          The **relational operators** `<`, `<=`, `>`, `>=`, `==` and `!=` each produce `true` or `false`. Any arithmetic on their two sides is done first.

          ```java
          int n = 9;
          boolean even = n % 2 == 0;
          boolean big = n > 9;
          ```

          Both variables are `false`. You can compare Boolean values too. `==` is true when they agree, even if both are false, and `!=` is true when exactly one of them is true.
      - title: What an if controls
        text: |
          An `if` runs its body only when its condition is true. With an `else`, exactly one of the two bodies runs. Without braces, a body is just **one statement**, whatever the indentation suggests.

          Separate `if` statements are all tested in turn, each with the values that the variables have by then.

          ```java
          int t = 3;
          if (t < 5) { t += 4; }
          if (t > 5) { t *= 2; }
          ```

          Both bodies run, and `t` ends as 14.
      - title: Reason by cases
        text: |
          Some questions give no values and ask what code always does. Split the possibilities into a few cases, and trace one example of each. For two numbers, the cases are less, equal and greater.

          ```java
          int d = a - b;
          if (d < 0) { d = 0; }
          ```

          If `a` is less than or equal to `b`, then `d` ends as 0. Otherwise it is the amount by which `a` exceeds `b`. A single counterexample is enough to disprove a claim that something must be true.
    problems:
      - id: comparing-two-booleans
        title: Two comparisons and a third
        skill: 1
        variants:
          - {x: 14, y: 4, q: 3}
          - {x: 27, y: 6, q: 4}
        prompt: |
          What does this code print?

          ```java
          int x = @{x};
          int y = @{y};
          boolean p = x / y > @{q};
          boolean q = x / y * y == x;
          System.out.print(
              p + " " + (p == q));
          ```
        choice:
          right: '`false true`'
          wrong:
            - text: '`true true`'
              why: That takes `x / y` to be @{x / y}. Integer division gives @{q}, which makes both `p` and `q` false.
            - text: '`false false`'
              why: That requires both sides of `p == q` to be true. It asks only whether they are the same.
            - text: '`true false`'
              why: That counts `@{q} > @{q}` as true. A strict comparison is false for equal values.
        run:
          java: prompt
        steps:
          - title: Finish the arithmetic before comparing
            text: |
              The integer division `@{x} / @{y}` is `@{q}`, and multiplying that by @{y} gives `@{q * y}`.
          - title: Store the two Boolean values
            text: |
              `@{q} > @{q}` is false, and `@{q * y} == @{x}` is false. So `p` and `q` are both `false`.
          - title: Compare them with each other
            text: |
              They hold the same value, so `p == q` is `true`. The output is `false true`.
        takeaway: Two false values are equal to each other, so comparing them gives true.
      - id: three-decisions-in-a-row
        title: Three decisions in a row
        skill: 2
        variants:
          - {s: 25}
          - {s: 31}
          - {s: 45}
        let:
          h: (s - 7) / 2
        prompt: |
          What does this code print?

          ```java
          int x = @{s};
          if (x > 20) {
            x -= 7;
          }
          if (x % 2 == 0) {
            x /= 2;
          } else {
            x += 3;
          }
          if (x <= 20) {
            x *= 3;
          }
          System.out.print(x);
          ```
        number:
          answer: 3 * h
          slips:
            - value: s - 7
              why: That stops after one true condition. These are three separate statements, and each is tested.
            - value: s - 4
              why: That tests every condition against the starting value, @{s}. Each test sees the latest value of `x`.
            - value: h
              why: That assumes that `x <= 20` must fail because `x > 20` held earlier. The value has changed since then.
        run:
          java: prompt
        steps:
          - title: Test the starting value
            text: |
              @{s} is greater than 20, so `x` drops to @{s - 7}.
          - title: Choose a branch with the new value
            text: |
              `x` is now even, so it is halved to @{h}. The `else` is skipped, whether or not the half is odd.
          - title: Make the last test independently
            text: |
              This `if` is not attached to the others. Since @{h} is at most 20, the result is $@{h} \times 3 = @{3 * h}$.
        takeaway: Conditions that look opposite can both be true if the variable changes between them.
      - id: body-without-braces
        title: An entry fee with two tests
        skill: 2
        variants:
          - {f: 5, age: 30}
          - {f: 6, age: 12}
          - {f: 7, age: 45}
        prompt: |
          What does this code print?

          ```java
          int age = @{age};
          int fee = @{f};
          if (age < 12)
            fee -= 3;
            fee *= 2;
          if (fee > 8)
            fee += 4;
          else
            fee += 2;
          System.out.print(fee);
          ```
        choice:
          right: '`@{2 * f + 4}`'
          wrong:
            - text: '`@{f + 2}`'
              why: That skips `fee *= 2` because it is indented. Without braces, the `if` controls only one statement.
            - text: '`@{2 * f + 2}`'
              why: That attaches the `else` to the test of `age`. It belongs to the test of `fee` just before it.
            - text: '`@{2 * f}`'
              why: That skips the test of `fee` because the test of `age` failed. The two statements are independent.
        run:
          java: prompt
        steps:
          - title: Decide how far the first if reaches
            text: |
              It has no braces, so its body is only `fee -= 3;`. Java ignores the indentation of the next line.
          - title: Run the statements around that test
            text: |
              `@{age} < 12` is false, so nothing is subtracted. The doubling runs anyway and makes `fee` @{2 * f}.
          - title: Take one branch of the if-else
            text: |
              @{2 * f} is greater than 8, so 4 is added and the code prints `@{2 * f + 4}`.
        takeaway: Braces, not indentation, decide which statements an `if` controls.
      - id: exactly-one-holds
        title: Counting the values that pass
        skill: 1
        kind: chain
        variants:
          - {N: 20, k: 7}
          - {N: 16, k: 9}
          - {N: 30, k: 11}
        let:
          low: (k - 1) / 2
          high: (N - 1 - k) / 2
        prompt: |
          For how many `int` values of `n` from 1 to @{N}, inclusive, is this expression true?

          ```java
          (n % 2 == 0) != (n > @{k})
          ```
        number:
          answer: low + high
          slips:
            - value: low
              why: That counts only the even values that are not above @{k}. Odd values above @{k} make the two sides differ too.
            - value: N / 2 + high
              why: That counts values for which at least one side is true. When both are true, they do not differ.
            - value: low + high + 1
              why: That includes @{k} itself. It is odd and not greater than @{k}, so both sides are false.
        run:
          java: |
            int count = 0;
            for (int n = 1; n <= @{N}; n++)
              if (
            prompt
              ) count++;
            System.out.println(count);
        steps:
          - title: Read the operator between the two tests
            text: |
              Each side is a Boolean value, so `!=` is true when exactly one of the two tests holds.
          - title: Count the values that pass only the left test
            text: |
              These are even and at most @{k}. From 2 to @{k - 1}, there are @{low}.
          - title: Count the values that pass only the right test
            text: |
              These are odd and above @{k}. From @{k + 2} to @{N - 1}, there are @{high}, so the total is $@{low} + @{high} = @{low + high}$.
        takeaway: Between two Boolean values, `!=` means one or the other but not both.
      - id: if-else-as-one-comparison
        title: Replacing an if-else with one comparison
        skill: 1
        kind: chain
        variants:
          - {test: 'a > b', then: 'false', other: 'a != b', key: less, R: ['true', 'false', 'false']}
          - {test: 'a < b', then: 'true', other: 'a == b', key: atmost, R: ['true', 'true', 'false']}
          - {test: 'a <= b', then: 'a < b', other: 'true', key: differ, R: ['true', 'false', 'true']}
        prompt: |
          Here `a` and `b` are `int` variables and `ok` is a `boolean`.

          ```java
          if (@{test}) {
            ok = @{then};
          } else {
            ok = @{other};
          }
          ```

          Which statement always has the same effect?
        choice:
          pick: key
          options:
            - id: less
              text: '`ok = a < b;`'
              why: 'That misses a second case. The code also stores true when `a` is @{key == "atmost" ? "equal to" : "greater than"} `b`.'
            - id: atmost
              text: '`ok = a <= b;`'
              why: That overlooks the comparison inside a branch. For equal values, the code stores false.
            - id: differ
              text: '`ok = a != b;`'
              why: That would be true when `a` is greater than `b`, but the code stores false in that case.
            - id: greater
              text: '`ok = a > b;`'
              why: That has the direction reversed. The code stores true whenever `a` is less than `b`.
        run:
          java: |
            var fits = new TreeSet<>(List.of("less", "atmost", "differ", "greater"));
            for (int a = 0; a < 3; a++) {
              int b = 1;
              boolean ok;
            prompt
              if (ok != (a < b)) fits.remove("less");
              if (ok != (a <= b)) fits.remove("atmost");
              if (ok != (a != b)) fits.remove("differ");
              if (ok != (a > b)) fits.remove("greater");
            }
            fits.forEach(System.out::println);
        steps:
          - title: List the ways in which two integers can compare
            text: |
              `a` is less than, equal to or greater than `b`. Every test here depends only on which of those holds, so three examples cover everything.
          - title: Trace one example of each
            text: |
              Use `@{test}` to choose the branch, and then evaluate what that branch assigns.

              | `a` | `b` | `ok` |
              |---|---|---|
              | 1 | 2 | @{R[1]} |
              | 2 | 2 | @{R[2]} |
              | 3 | 2 | @{R[3]} |
          - title: Name the operator with that pattern
            text: |
              The result is true @{key == "less" ? "only in the less case" : (key == "atmost" ? "in the less and equal cases" : "in the less and greater cases")}, just like `a @{key == "less" ? "<" : (key == "atmost" ? "<=" : "!=")} b`.
        takeaway: Less, equal and greater are the only three cases for two numbers, so test all three.
      - id: two-conditional-swaps
        title: What two conditional swaps guarantee
        skill: 2
        kind: chain
        variants:
          - {p: a, q: b, r: b, s: c, key: top, out: '2, 1, 3'}
          - {p: b, q: c, r: a, s: b, key: bottom, out: '1, 3, 2'}
        prompt: |
          The variables `a`, `b` and `c` hold three different `int` values.

          ```java
          if (@{p} > @{q}) {
            int t = @{p};
            @{p} = @{q};
            @{q} = t;
          }
          if (@{r} > @{s}) {
            int t = @{r};
            @{r} = @{s};
            @{s} = t;
          }
          ```

          Which **must** be true after this code runs?
        choice:
          pick: key
          options:
            - id: top
              text: '`c` holds the largest value'
              why: A largest value that starts in `a` reaches `b` only after `c` has been settled.
            - id: bottom
              text: '`a` holds the smallest value'
              why: A smallest value that starts in `c` reaches `b` only after `a` has been settled.
            - id: middle
              text: '`b` holds the middle value'
              why: That assumes that two swaps sort three values. Starting from 3, 2, 1, they give @{out}.
            - id: moved
              text: '`b` no longer holds its old value'
              why: If the values start in increasing order, both conditions are false and nothing moves.
        run:
          java: |
            var fits = new TreeSet<>(List.of("top", "bottom", "middle", "moved"));
            for (int n : new int[] {123, 132, 213, 231, 312, 321}) {
              int a = n / 100, b = n / 10 % 10, c = n % 10;
            prompt
              if (c != 3) fits.remove("top");
              if (a != 1) fits.remove("bottom");
              if (b != 2) fits.remove("middle");
              if (b == n / 10 % 10) fits.remove("moved");
            }
            fits.forEach(System.out::println);
        steps:
          - title: State what is true after one if statement
            text: |
              Whether or not its swap runs, the first `if` leaves the smaller of its two values in `@{p}` and the larger in `@{q}`.
          - title: Follow the value that the two statements share
            text: |
              So `b` holds the @{key == "top" ? "larger" : "smaller"} of two values when it is compared with the third. The @{key == "top" ? "largest" : "smallest"} of all three ends in `@{key == "top" ? "c" : "a"}`.
          - title: Look for a counterexample to anything stronger
            text: |
              Starting from 3, 2, 1, the code gives @{out}. The other two values are still out of order.
        takeaway: One sweep of neighboring swaps settles one extreme value and promises nothing about the rest.
  - id: nested-and-compound
    title: Nested and Compound Conditions
    cards:
      - title: The first true test wins
        text: |
          An `else if` chain runs at most one body, the first whose condition is true. So reaching a later test tells you that every earlier one failed.

          ```java
          if (wind > 60) {
            flag = "red";
          } else if (wind > 30) {
            flag = "amber";
          }
          ```

          Amber means above 30 and **not** above 60. With the tests in the other order, red could never be chosen.

          A nested `if` is tested only when its outer branch runs. Without braces, an `else` belongs to the nearest earlier `if` that has none yet.
      - title: Not, and, or
        text: |
          `!p` reverses a Boolean value. `p && q` is true only if both are true, and `p || q` is true if at least one is.

          They group in that order: `!` first, then `&&`, then `||`. So `hot || wet && cold` means `hot || (wet && cold)`, which is true whenever `hot` is. To make an "or" part of an "and", you must put it in parentheses.
      - title: Java stops when it knows
        text: |
          Operands are evaluated from left to right. If the left side of `&&` is false, or the left side of `||` is true, the answer is settled and the right side **does not run**. This is **short-circuit evaluation**.

          ```java
          if (n != 0 && sum / n > 50)
          ```

          When `n` is 0, the division is never attempted. A skipped method call likewise prints nothing and changes nothing.
    problems:
      - id: four-calls-four-paths
        title: Four calls to a nested method
        skill: 3
        prompt: |
          Match each call to the value that it returns.

          ```java
          public static int zone(int x,
                                 int y) {
            if (x > y) {
              if (x > 2 * y) {
                return 1;
              }
            } else if (x + y > 10) {
              return 2;
            } else if (x == y) {
              return 3;
            }
            return 4;
          }
          ```
        match:
          - left: '`zone(9, 4)`'
            right: '`1`'
            why: It passes both the outer and the inner test, so its sum is never checked.
          - left: '`zone(6, 6)`'
            right: '`2`'
            why: The sum is tested before equality, and it is above 10.
          - left: '`zone(5, 5)`'
            right: '`3`'
            why: A sum of exactly 10 is not above 10, so the equality test is reached.
          - left: '`zone(8, 4)`'
            right: '`4`'
            why: It enters the first branch but fails the inner test, which skips the rest of the chain.
        run:
          java: |
            class T {
            prompt
            }
            System.out.println(T.zone(9, 4) + "\n" + T.zone(6, 6) + "\n" + T.zone(5, 5) + "\n" + T.zone(8, 4));
        steps:
          - title: Sort the calls by the outer test
            text: |
              `x > y` holds for `zone(9, 4)` and `zone(8, 4)`. Those two can never reach an `else if`, although their sums are above 10.
          - title: Apply the inner test to those two
            text: |
              `9 > 8` is true, so that call returns 1. `8 > 8` is false, so the other call leaves the whole chain and returns 4.
          - title: Take the equal pairs down the chain
            text: |
              A sum of 12 returns 2 before equality is tested. A sum of 10 fails that test, and then `x == y` returns 3.
        takeaway: Failing an inner test does not send control to the outer statement's `else`.
      - id: every-branch-reachable
        title: Ordering tests so that each can succeed
        skill: 3
        kind: chain
        prompt: |
          The `int` variables `a` and `b` are never negative. These four conditions are to be the tests of one `if` and `else if` chain. Order them from top to bottom so that **every** branch runs for some values.
        order:
          - text: '`a > 5 && b > 5`'
            why: Values that pass this pass all the others, so any test above it would take them.
          - text: '`a > 5`'
            why: It keeps the cases in which only `a` is above 5.
          - text: '`a > 5 || b > 5`'
            why: It keeps the cases in which only `b` is above 5.
          - text: '`a + b > 5`'
            why: It is true whenever any of the others is, so it must not precede them.
        steps:
          - title: Work out when a branch is unreachable
            text: |
              A branch never runs if every case that passes its test also passes an earlier one. So a narrower test must come before a broader test that includes it.
          - title: Rank the tests from narrow to broad
            text: |
              If both values are above 5, then `a` is. If `a` is, then at least one is. And with no negative values, that makes the sum above 5.
          - title: Find values that reach each branch
            text: |
              In that order, the pairs (6, 6), (6, 0), (0, 6) and (3, 3) each fail all the earlier tests and pass their own.
        takeaway: In an else-if chain, put a condition before any broader one that includes it.
      - id: whose-else
        title: Two ifs and one else
        skill: 3
        variants:
          - {a: 2, b: 9, key: end}
          - {a: 8, b: 3, key: inner}
        prompt: |
          The indentation of this code may be misleading. What does it print?

          ```java
          int a = @{a};
          int b = @{b};
          String s = "";
          if (a > 5)
            if (b > 5)
              s += "X";
          else
            s += "Y";
          System.out.print(s + "Z");
          ```
        choice:
          pick: key
          options:
            - id: end
              text: '`Z`'
              why: That skips the `else` because `a > 5` is true. The `else` belongs to `b > 5`, which is false.
            - id: inner
              text: '`YZ`'
              why: That pairs the `else` with `a > 5`, as the indentation suggests. It belongs to the inner `if`, which is never reached.
            - id: both
              text: '`XZ`'
              why: One true condition is not enough. The tests are nested, so X needs both values to be above 5.
            - id: every
              text: '`XYZ`'
              why: X and Y are the two branches of a single `if`, so they can never both be added.
        run:
          java: prompt
        steps:
          - title: Pair the else with its if
            text: |
              With no braces, it joins the nearest unmatched `if`. Java reads the code like this.

              ```java
              if (a > 5) {
                if (b > 5) { s += "X"; }
                else { s += "Y"; }
              }
              ```
          - title: Trace the outer test and anything inside it
            text: |
              `@{a} > 5` is @{a > 5 ? "true, so the inner statement runs. Its test is false, so its else adds Y" : "false, so the whole inner statement is skipped, including its else"}.
          - title: Finish with the line outside both tests
            text: |
              The print statement always adds Z, so the output is `@{a > 5 ? "YZ" : "Z"}`.
        takeaway: An `else` pairs with the nearest unmatched `if` unless braces say otherwise.
      - id: rule-without-parentheses
        title: A rental rule that misfires
        skill: 4
        kind: chain
        prompt: |
          A customer may rent a boat only if the wind is below 20 **and** the customer is either at least 18 or with a guide. This method is meant to apply that rule.

          ```java
          public static boolean rent(
              int wind, int age,
              boolean guide) {
            return wind < 20 && age >= 18
                || guide;
          }
          ```

          Which call returns the wrong value?
        choice:
          right: '`rent(25, 16, true)`'
          wrong:
            - text: '`rent(25, 30, false)`'
              why: Being an adult does not bypass the wind test, since `&&` joins those two. The call correctly returns false.
            - text: '`rent(10, 16, true)`'
              why: The age test fails, but a guide is allowed to make up for that. The call correctly returns true.
            - text: '`rent(10, 18, false)`'
              why: An age of exactly 18 passes `>=`, so the call correctly returns true.
        run:
          java: |
            class T {
            prompt
              static void test(int w, int a, boolean g) {
                boolean want = w >= 20 ? false : (a >= 18 ? true : g);
                if (rent(w, a, g) != want) System.out.println("rent(" + w + ", " + a + ", " + g + ")");
              }
            }
            T.test(25, 16, true); T.test(25, 30, false); T.test(10, 16, true); T.test(10, 18, false);
        steps:
          - title: Add the parentheses that Java assumes
            text: |
              `&&` groups before `||`, so the method returns `(wind < 20 && age >= 18) || guide`.
          - title: Compare that with the rule
            text: |
              The rule is `wind < 20 && (age >= 18 || guide)`. A guide should replace only the age test, but in the method a guide also overrides the wind.
          - title: Pick a case in which that matters
            text: |
              We need a guide and a strong wind. `rent(25, 16, true)` returns true, although nobody may rent in that wind.
        takeaway: Since `&&` groups before `||`, an "or" inside a larger requirement needs parentheses.
      - id: calls-that-are-skipped
        title: Which calls in a condition run
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 4, c: 6, d: 8}
          - {a: 7, b: 2, c: 4, d: 5}
          - {a: 1, b: 9, c: 8, d: 6}
        prompt: |
          This method prints its argument before it returns.

          ```java
          public static boolean ev(int n) {
            System.out.print(n);
            return n % 2 == 0;
          }
          ```

          What is printed when this statement runs in the same class?

          ```java
          boolean r = ev(@{a}) && ev(@{b})
                   || ev(@{c}) || ev(@{d});
          ```
        choice:
          right: '`@{a}@{c}`'
          wrong:
            - text: '`@{a}`'
              why: That lets one false value settle the whole expression. It settles only the `&&`, and the `||` must look further.
            - text: '`@{a}@{b}@{c}`'
              why: That runs the right side of `&&` after its left side has already come out false.
            - text: '`@{a}@{c}@{d}`'
              why: That runs the right side of the last `||` after its left side has already come out true.
        run:
          java: |
            class T {
            prompt
            }
            new T();
        steps:
          - title: Group the expression
            text: |
              The `&&` binds its two calls together, so there are three alternatives: `(ev(@{a}) && ev(@{b}))`, then `ev(@{c})`, then `ev(@{d})`.
          - title: Evaluate the group on the left
            text: |
              `ev(@{a})` prints @{a} and returns false. The `&&` cannot be true now, so `ev(@{b})` is skipped.
          - title: Try alternatives until one is true
            text: |
              `ev(@{c})` prints @{c} and returns true. That settles the result, so `ev(@{d})` is skipped and the output is `@{a}@{c}`.
        takeaway: A short circuit skips only the right operand of that one operator.
      - id: cheapest-of-three
        title: A flaw in finding the lowest price
        skill: 4
        kind: chain
        variants:
          - {s: 4, m: 6, g: 9}
          - {s: 2, m: 5, g: 7}
        prompt: |
          This method should return the least of its three arguments.

          ```java
          public static int low(int a,
                     int b, int c) {
            if (a < b && a < c) {
              return a;
            } else if (b < a && b < c) {
              return b;
            } else {
              return c;
            }
          }
          ```

          Which call shows that it does not always work?
        choice:
          right: '`low(@{s}, @{s}, @{g})`'
          wrong:
            - text: '`low(@{s}, @{g}, @{s})`'
              why: The tie makes both tests fail, but `c` is one of the tied values, so the result is still right.
            - text: '`low(@{m}, @{m}, @{s})`'
              why: Here `a` and `b` tie, but not for the least value. Returning `c` is correct.
            - text: '`low(@{s}, @{g}, @{g})`'
              why: A tie between the two larger values does no harm. The first test passes and returns @{s}.
        run:
          java: |
            class T {
            prompt
            }
            for (int[] v : new int[][] {{@{s}, @{s}, @{g}}, {@{s}, @{g}, @{s}}, {@{m}, @{m}, @{s}}, {@{s}, @{g}, @{g}}})
              if (T.low(v[0], v[1], v[2]) != Arrays.stream(v).min().getAsInt())
                System.out.println("low(" + v[0] + ", " + v[1] + ", " + v[2] + ")");
        steps:
          - title: Find the branch that has no test of its own
            text: |
              The first two branches return a value only after showing that it is the least. The `else` merely assumes that `c` must be.
          - title: Ask how else both tests can fail
            text: |
              If `a` equals `b`, then `a < b` and `b < a` are both false. The method returns `c`, whatever its size.
          - title: Make that result wrong
            text: |
              Choose a tie between `a` and `b` with a larger `c`. `low(@{s}, @{s}, @{g})` returns @{g} in place of @{s}. Using `<=` in the tests would fix it.
        takeaway: A final `else` catches every case that the tests missed, so check what ties do.
  - id: equivalence-and-objects
    title: Equivalent Conditions and Object Comparison
    cards:
      - title: De Morgan's laws
        text: |
          To move a `!` inside parentheses, negate each part and **switch** between `&&` and `||`.

          | Expression | Equivalent |
          |---|---|
          | `!(p && q)` | `!p \|\| !q` |
          | `!(p \|\| q)` | `!p && !q` |

          The opposite of `<` is `>=`, the opposite of `>` is `<=`, and the opposite of `==` is `!=`.

          So `!(t < 0 || t > 40)` is `t >= 0 && t <= 40`. Not being outside a range means being within both of its ends.
      - title: A truth table settles it
        text: |
          Two conditions are **equivalent** if they agree in every case. Two Boolean variables have only four cases, so you can list them.

          | `p` | `q` | `p && (!p \|\| q)` |
          |---|---|---|
          | true | true | true |
          | true | false | false |
          | false | true | false |
          | false | false | false |

          This expression is true only when both variables are, so it is equivalent to `p && q`. One row that differs would prove that two conditions are not equivalent.
      - title: The same object, or the same contents?
        text: |
          For references, `a == b` asks whether both point to the **same object**, or are both `null`. It never throws an exception. Each use of `new` makes a different object.

          For strings, `a.equals(b)` compares the **characters**. It returns false if `b` is `null`, but it throws a `NullPointerException` if `a` is.

          ```java
          if (s != null && s.equals("y"))
          ```

          The null check goes on the left, so that the short circuit protects the call.
    problems:
      - id: negate-a-condition
        title: Moving a negation inside
        skill: 5
        variants:
          - {a: 10, b: 0}
          - {a: 3, b: 7}
        prompt: |
          For `int` variables `x` and `y`, which expression is equivalent to this one?

          ```java
          !(x > @{a} && y != @{b})
          ```
        choice:
          right: '`x <= @{a} || y == @{b}`'
          wrong:
            - text: '`x <= @{a} && y == @{b}`'
              why: That negates both parts but keeps the `&&`. One failed part is enough to make the original true.
            - text: '`x < @{a} || y == @{b}`'
              why: That takes `<` as the opposite of `>`, which loses the case in which `x` is exactly @{a}.
            - text: '`x <= @{a} && y != @{b}`'
              why: That applies the `!` to the first comparison only. The parentheses make it apply to the whole condition.
        run:
          java: |
            String[] option = {"x <= @{a} || y == @{b}", "x <= @{a} && y == @{b}", "x < @{a} || y == @{b}", "x <= @{a} && y != @{b}"};
            for (int v = 0; v < 4; v++) {
              boolean ok = true;
              for (int x = -12; x < 12; x++) for (int y = -12; y < 12; y++)
                ok &= new boolean[] {x <= @{a} || y == @{b}, x <= @{a} && y == @{b}, x < @{a} || y == @{b}, x <= @{a} && y != @{b}}[v] ==
            prompt
                ;
              if (ok) System.out.println(option[v]);
            }
        steps:
          - title: Say what makes the inner condition false
            text: |
              At least one part must be false. That is De Morgan's law: `!(x > @{a}) || !(y != @{b})`.
          - title: Negate each comparison
            text: |
              Not greater means less **or equal**, so the left part is `x <= @{a}`. Not unequal means `y == @{b}`.
          - title: Test the boundary
            text: |
              With `x` at @{a} and `y` at @{b + 1}, the original is `!(false && true)`, which is true. So is `x <= @{a} || y == @{b}`.
        takeaway: Negating a compound condition flips the connective and every comparison, including whether equality counts.
      - id: same-object-or-same-text
        title: Three comparisons of strings
        skill: 6
        variants:
          - {w: oak}
          - {w: elm}
        prompt: |
          What are the values of `p`, `q` and `r`, in that order?

          ```java
          String a = new String("@{w}");
          String b = new String("@{w}");
          String c = a;
          a = b;
          boolean p = a == c;
          boolean q = a == b;
          boolean r = b.equals(c);
          ```
        choice:
          right: '`false true true`'
          wrong:
            - text: '`true true true`'
              why: That has `==` compare characters. `a` and `c` end up referring to different objects.
            - text: '`true false true`'
              why: That describes the references before `a = b` moves `a` to the other object.
            - text: '`false true false`'
              why: That has `equals` compare references. For strings it compares the characters, which match.
        run:
          java: |
            prompt
            System.out.println(p + " " + q + " " + r);
        steps:
          - title: Count the objects and place the references
            text: |
              Two uses of `new` make two strings. `c` keeps the first, while `a` moves over to share the second with `b`.
          - title: Evaluate the comparisons of references
            text: |
              `a == c` compares different objects and is false. `a == b` compares one object with itself and is true.
          - title: Evaluate the comparison of contents
            text: |
              Both objects spell `"@{w}"`, so `b.equals(c)` is true.
        takeaway: Strings with the same characters are always `equals`, but they are `==` only if they are one object.
      - id: safe-blank-test
        title: Testing for a missing or empty name
        skill: 6
        kind: chain
        prompt: |
          A name is blank if the `String` variable `s` is `null` or has no characters. Which expression is true exactly when the name is blank, and never throws an exception?
        choice:
          right: '`s == null || s.equals("")`'
          wrong:
            - text: '`s.equals("") || s == null`'
              why: The left side runs first, so a `null` causes an exception before it can be checked.
            - text: '`s != null && s.equals("")`'
              why: That is safe, but it is false for `null`, which should count as blank.
            - text: '`s.equals(null) || s.equals("")`'
              why: Calling `equals` needs an object. When `s` is `null`, the call itself throws.
        run:
          java: |
            String[] option = {"s == null || s.equals(\"\")", "s.equals(\"\") || s == null", "s != null && s.equals(\"\")", "s.equals(null) || s.equals(\"\")"};
            List<java.util.function.Predicate<String>> tests = List.of(s -> s == null || s.equals(""), s -> s.equals("") || s == null, s -> s != null && s.equals(""), s -> s.equals(null) || s.equals(""));
            for (int v = 0; v < 4; v++)
              try {
                if (tests.get(v).test(null) && tests.get(v).test("") && !tests.get(v).test("Al")) System.out.println(option[v]);
              } catch (NullPointerException e) {}
        steps:
          - title: Choose a test for each kind of blank
            text: |
              No method can be called on `null`, so that case needs `s == null`. An empty string is an object, so `s.equals("")` finds it.
          - title: Choose the connective
            text: |
              Either case is enough to make the name blank, so the tests are joined by `||`.
          - title: Put the protective test on the left
            text: |
              In `s == null || s.equals("")`, a `null` makes the left side true, and the short circuit skips the call.
        takeaway: Check for `null` with `==` or `!=`, and do it to the left of any call that needs the object.
      - id: simplify-with-a-table
        title: Simplifying a condition in two variables
        skill: 5
        variants:
          - {expr: '!(a || b) || (a && !b)', key: notb, R: ['false', 'true', 'false', 'true'], plain: '(!a && !b) || (a && !b)'}
          - {expr: '!(a && b) && (a || b)', key: differ, R: ['false', 'true', 'true', 'false'], plain: '(!a || !b) && (a || b)'}
          - {expr: '!(a && !b) && !(a && b)', key: nota, R: ['false', 'false', 'true', 'true'], plain: '(!a || b) && (!a || !b)'}
        prompt: |
          For `boolean` variables `a` and `b`, which expression always has the same value as this one?

          ```java
          @{expr}
          ```
        choice:
          pick: key
          options:
            - id: nota
              text: '`!a`'
              why: That fits only two of the four cases. With `a` true and `b` false, the original is true.
            - id: notb
              text: '`!b`'
              why: That assumes that a true `b` always makes the original false. With `a` false and `b` true, it is true.
            - id: differ
              text: '`a != b`'
              why: That misses the case in which both are false, where the negations make the original true.
            - id: never
              text: '`false`'
              why: The two halves may look like opposites that cancel, but the original is true in two of the four cases.
        run:
          java: |
            var fits = new TreeSet<>(List.of("nota", "notb", "differ", "never"));
            for (boolean a : List.of(true, false)) for (boolean b : List.of(true, false)) {
              boolean r =
            prompt
              ;
              if (r == a) fits.remove("nota");
              if (r == b) fits.remove("notb");
              if (r == (a == b)) fits.remove("differ");
              if (r) fits.remove("never");
            }
            fits.forEach(System.out::println);
        steps:
          - title: Clear the negated parentheses
            text: |
              De Morgan's laws turn the expression into `@{plain}`, which is easier to evaluate.
          - title: Evaluate all four cases
            text: |
              Two variables have no other combinations.

              | `a` | `b` | Result |
              |---|---|---|
              | true | true | @{R[1]} |
              | true | false | @{R[2]} |
              | false | true | @{R[3]} |
              | false | false | @{R[4]} |
          - title: See what the true rows have in common
            text: |
              They are exactly the rows in which `@{key == "nota" ? "!a" : (key == "notb" ? "!b" : "a != b")}` is true, so the two expressions are equivalent.
        takeaway: When a Boolean expression resists simplifying by eye, its four-row truth table will show the pattern.
      - id: comparison-that-crashes
        title: A comparison that is only half protected
        skill: 6
        kind: chain
        prompt: |
          This method should return true when its arguments are both `null` or have the same characters, and false otherwise.

          ```java
          public static boolean same(
              String a, String b) {
            if (a == b) {
              return true;
            }
            return b != null && a.equals(b);
          }
          ```

          The variables `s` and `t` refer to two different objects that both spell `"hi"`. Which call does **not** work as intended?
        choice:
          right: '`same(null, t)`'
          wrong:
            - text: '`same(s, null)`'
              why: The test `b != null` is false, so the method correctly returns false without calling `equals`.
            - text: '`same(null, null)`'
              why: Comparing two `null` references with `==` is safe and true, so the method returns at once.
            - text: '`same(s, t)`'
              why: The test `a == b` is false for two objects, but the method goes on to `equals`, which returns true.
        run:
          java: |
            class T {
            prompt
              static void test(String call, String a, String b) {
                try { if (same(a, b) == Objects.equals(a, b)) return; } catch (NullPointerException e) {}
                System.out.println(call);
              }
            }
            String s = new String("hi"), t = new String("hi");
            T.test("same(null, t)", null, t); T.test("same(s, null)", s, null); T.test("same(null, null)", null, null); T.test("same(s, t)", s, t);
        steps:
          - title: Find the only operation that can throw
            text: |
              Comparisons with `==` and `!=` are always safe. `a.equals(b)` throws if `a`, the reference before the dot, is `null`.
          - title: Work out what it takes to reach that call
            text: |
              The arguments must not be identical, which excludes two `null` values. And `b` must not be `null`, or the `&&` stops early.
          - title: Combine the requirements
            text: |
              A `null` in `a` with a real string in `b` gets through both tests, so `same(null, t)` throws. The guard should be `a != null`.
        takeaway: The reference that needs a null check is the one before the dot.
      - id: nested-method-as-one-line
        title: One-line versions of a nested method
        skill: 5
        kind: chain
        variants:
          - {third: '!(x > 0 && y > 0)', key: one}
          - {third: '!(x > 0 && y <= x)', key: onethree}
        prompt: |
          Consider this method.

          ```java
          public static boolean f(int x,
                                  int y) {
            if (x > 0) {
              if (y <= x) {
                return false;
              }
            }
            return true;
          }
          ```

          Which of these always equal `f(x, y)`?

          I. `x <= 0 || y > x`

          II. `!(x > 0) && !(y <= x)`

          III. `@{third}`
        choice:
          pick: key
          options:
            - id: one
              text: I only
              why: Expression III is the direct negation of the two nested tests, so it works too.
            - id: onethree
              text: I and III only
              why: Expression III compares `y` with 0 in place of `x`. For `f(1, 2)` it is false, but the method returns true.
            - id: two
              text: II only
              why: Expression II demands that both tests fail. The method returns true as soon as either one fails.
            - id: twothree
              text: II and III only
              why: That distributes the `!` without changing `&&` to `||`. For `f(1, 2)`, expression II is false but the method returns true.
        run:
          java: |
            class T {
            prompt
            }
            boolean p = true, q = true, r = true;
            for (int x = -3; x < 4; x++) for (int y = -3; y < 4; y++) {
              p &= T.f(x, y) == (x <= 0 || y > x);
              q &= T.f(x, y) == (!(x > 0) && !(y <= x));
              r &= T.f(x, y) == (@{third});
            }
            System.out.println((p ? "one" : "") + (q ? "two" : "") + (r ? "three" : ""));
        steps:
          - title: Describe the only path that returns false
            text: |
              Nested tests must both pass, so the method's value is `!(x > 0 && y <= x)`.
          - title: Apply De Morgan's law
            text: |
              Negating each part and switching to `||` gives `x <= 0 || y > x`, which is I. Expression II keeps the `&&`, so it is false for `f(1, 2)`, where the method returns true.
          - title: Compare the remaining expression part by part
            text: |
              @{key == "one" ? "Expression III has the right shape but a different inner test. It is also false for the arguments 1 and 2, so only I works." : "Expression III is exactly the negation that we started from, so I and III both work."}
        takeaway: Nested ifs act like an "and", so getting past them without returning is an "or" of the opposites.
