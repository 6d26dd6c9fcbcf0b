skills:
  - Tell compile-time, run-time and logic errors apart
  - Choose a type and declare a variable that can hold a value
  - Predict output made from literals and escape sequences
  - Evaluate expressions with precedence, integer division and remainder
  - Predict the effects of casts, overflow and round-off
  - Trace assignments, compound assignments and increments
lessons:
  - id: types-output-errors
    title: Types, Output and Errors
    cards:
      - title: Every variable has a type
        text: |
          An `int` holds a whole number, a `double` holds a number with a fractional part, and a `boolean` holds `true` or `false`. Text needs a `String`.

          ```java
          int laps = 9;
          double km = laps;  // 9.0
          ```

          An `int` may be stored in a `double`, but not the reverse, unless you **cast** it. The cast in `(int) km` converts only the value right after it. Numbers never convert to `boolean`.

          Arithmetic on two `int` values gives an `int`, so `9 / 2` is `4`. If either operand is a `double`, so is the result.
      - title: Printing and escape sequences
        text: |
          `System.out.print` leaves the cursor right after its text. `System.out.println` prints its text and **then** moves to a new line.

          Inside a string literal, a backslash starts an **escape sequence**, which stands for one character.

          | Typed | Printed |
          |---|---|
          | `\"` | a quotation mark |
          | `\\` | one backslash |
          | `\n` | a line break |

          So the literal `"6\" nail"` prints as `6" nail`. The outer quotation marks only show where the literal starts and ends.
      - title: Three ways to go wrong
        text: |
          A **compile-time error** breaks a rule of the language, such as a missing semicolon (a syntax error) or a value of the wrong type. Nothing runs.

          A **run-time error** stops a running program. For example, dividing an `int` by the `int` 0 throws an `ArithmeticException`.

          A **logic error** lets the program finish with a wrong result, so only testing finds it. Writing `side * 2` for the area of a square passes a test with a side of 2, but a side of 3 exposes it.
    problems:
      - id: types-for-a-parcel
        title: Types for a parcel's record
        skill: 2
        prompt: |
          A shipping program records four facts about an order. Match each fact to the most suitable type.
        match:
          - left: How many parcels it has
            right: '`int`'
            why: A count is always a whole number, and it is used in arithmetic.
          - left: Its weight, such as 2.75 kg
            right: '`double`'
            why: A measurement needs its fractional part.
          - left: Whether it is insured
            right: '`boolean`'
            why: There are exactly two possibilities.
          - left: Its ZIP code, such as 04101
            right: '`String`'
            why: A number would lose the leading zero, and no arithmetic is done on the code.
        steps:
          - title: Separate quantities from labels
            text: |
              Counts and weights can sensibly be added, so they are numbers. A ZIP code only looks like one. Stored as the number 4101, it would lose a digit, so it is a `String`.
          - title: Ask whether fractions can occur
            text: |
              An order cannot have half a parcel, so the count is an `int`. A weight of 2.75 kg needs a `double`.
          - title: Look for a yes-or-no fact
            text: |
              An order is either insured or not. A `boolean` allows those two values and no others.
        takeaway: Choose a type by what the value can be and how it is used, not by whether it is written with digits.
      - id: second-line-of-output
        title: Where the lines break
        skill: 3
        variants:
          - {a: A, b: B, c: C, d: D, f: E}
          - {a: V, b: W, c: X, d: Y, f: Z}
        prompt: |
          What appears on the **second** line of the output?

          ```java
          System.out.print("@{a}");
          System.out.print("@{b}\n@{c}");
          System.out.println("@{d}");
          System.out.println("@{f}");
          ```
        choice:
          right: '`@{c}@{d}`'
          wrong:
            - text: '`@{c}`'
              why: That has `println` move to a new line before printing. It prints @{d} where the cursor is, and moves afterward.
            - text: '`@{f}`'
              why: That counts only the breaks made by `println`. The escape sequence `\n` also ends a line.
            - text: '`@{b}\n@{c}`'
              why: That gives each statement its own line and prints the escape sequence as typed. `print` adds no break, and `\n` is one.
        run:
          java: |
            var screen = System.out;
            var text = new ByteArrayOutputStream();
            System.setOut(new PrintStream(text));
            prompt
            screen.println(text.toString().split("\n")[1]);
        steps:
          - title: Follow the cursor to the first break
            text: |
              `print` leaves the cursor on the same line, so @{b} lands right after @{a}. The `\n` ends that line as `@{a}@{b}`.
          - title: Continue from the middle of the literal
            text: |
              The @{c} starts the second line, and the cursor waits after it.
          - title: Find the break that ends this line
            text: |
              `println("@{d}")` adds @{d} and only then moves down. The whole output is

              ```
              @{a}@{b}
              @{c}@{d}
              @{f}
              ```
        takeaway: A line ends only at a newline escape or after the text of a `println`.
      - id: literal-for-a-path
        title: Printing quotation marks and a backslash
        skill: 3
        variants:
          - {w: new}
          - {w: net}
        prompt: |
          A call to `System.out.print` must display exactly this line, quotation marks included.

          ```
          "C:\@{w}"
          ```

          Which argument does that?
        choice:
          right: '`"\"C:\\@{w}\""`'
          wrong:
            - text: '`"\"C:\@{w}\""`'
              why: The lone backslash joins the letter n to make a line break, so the output is split over two lines.
            - text: '`"C:\\@{w}"`'
              why: The backslash is right, but those quotation marks only enclose the literal and are not printed.
            - text: '`"\"C:\\\@{w}\""`'
              why: Two of the backslashes print one, and the remaining one turns the letter n into a line break.
        run:
          java: |
            String want = (char) 34 + "C:" + (char) 92 + "@{w}" + (char) 34;
            for (String s : List.of("\"C:\\@{w}\"", "\"C:\@{w}\"", "C:\\@{w}", "\"C:\\\@{w}\""))
              if (s.equals(want))
                System.out.println('"' + s.replace("\\", "\\\\").replace("\"", "\\\"") + '"');
        steps:
          - title: Pick out the characters that are special in a literal
            text: |
              The line has two quotation marks and one backslash. A bare quotation mark would end the literal, and a bare backslash before n would make a line break.
          - title: Escape each of them once
            text: |
              Each quotation mark becomes `\"`, and the backslash becomes `\\`. That gives `\"C:\\@{w}\"`.
          - title: Enclose the result
            text: |
              The literal still needs its own pair of quotation marks, which are not printed. So the argument is `"\"C:\\@{w}\""`.
        takeaway: Escape each quotation mark and backslash that you want to see, then wrap the whole text in plain quotation marks.
      - id: declaration-that-compiles
        title: A declaration that the compiler accepts
        skill: 2
        kind: chain
        prompt: |
          These variables have been declared.

          ```java
          int n = 8;
          double d = 2.0;
          ```

          Which statement compiles without error?
        choice:
          right: '`double x = n / 3;`'
          wrong:
            - text: '`int x = n / d;`'
              why: The quotient is the `double` 4.0. The compiler checks its type, not whether its value happens to be whole.
            - text: '`int x = (int) n * d;`'
              why: The cast applies only to `n`. Multiplying by `d` afterward makes a `double` again.
            - text: '`boolean x = n - 7;`'
              why: Java does not treat 1 and 0 as `true` and `false`. An `int` cannot be stored in a `boolean`.
        run:
          java: |
            for (String s : List.of("double x = n / 3;", "int x = n / d;", "int x = (int) n * d;", "boolean x = n - 7;")) {
              try (var w = new FileWriter("T.java")) { w.write("class T { int n = 8; double d = 2.0; " + s + " }"); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: Find the type of each right side
            text: |
              `n / 3` and `n - 7` use only `int` values, so each is an `int`. Both `n / d` and `(int) n * d` have `d` as an operand, so each is a `double`.
          - title: Compare it with the variable's type
            text: |
              A `double` does not go into an `int` without a cast of the whole value, and no number goes into a `boolean`.
          - title: Check the conversion that remains
            text: |
              An `int` widens to a `double` automatically. So `double x = n / 3;` compiles. It stores `2.0`, because the integer division happens first.
        takeaway: The compiler judges an assignment by types alone, and it will widen an `int` but never narrow a `double`.
      - id: test-that-exposes-the-bug
        title: A test that reveals a logic error
        skill: 1
        kind: chain
        variants:
          - {k: 12, m: 3}
          - {k: 8, m: 5}
          - {k: 15, m: 4}
        prompt: |
          Each van seats @{k} riders. This statement should find the least number of vans needed for a positive `int` number of `riders`, but it has a logic error.

          ```java
          int vans = riders / @{k} + 1;
          ```

          Which value of `riders` reveals the error?
        choice:
          right: '`@{k * m}`'
          wrong:
            - text: '`@{k - 3}`'
              why: The quotient is 0 here, but adding 1 gives the one van that is needed.
            - text: '`@{k * m + 1}`'
              why: One rider is left over after @{m} full vans, so the extra van really is needed.
            - text: '`@{k * m - 1}`'
              why: Integer division does not round up to @{m}. It gives @{m - 1}, and adding 1 is correct.
        run:
          java: |
            for (int riders : new int[] {@{k * m}, @{k - 3}, @{k * m + 1}, @{k * m - 1}}) {
            prompt
              int need = 0;
              while (need * @{k} < riders) need++;
              if (vans != need) System.out.println(riders);
            }
        steps:
          - title: Say what each part of the formula counts
            text: |
              `riders / @{k}` drops the remainder, so it counts the full vans. The `+ 1` adds a van for the riders who are left over.
          - title: Find the assumption that can fail
            text: |
              The extra van is added even when nobody is left over. That happens when `riders` is a multiple of @{k}.
          - title: Compare the result with the true answer
            text: |
              For @{k * m} riders, the statement gives @{m + 1} vans, although @{m} hold everyone exactly. Any value that leaves a remainder gives the right answer and hides the error.
        takeaway: A logic error may show only at a boundary, so test values that divide exactly as well as ones that do not.
      - id: what-kind-of-failure
        title: How a speed calculation ends
        skill: 1
        kind: chain
        variants:
          - {type: int, rhs: 'mins / 60', key: crash, value: '0', made: int}
          - {type: int, rhs: 'mins / 60.0', key: compile, value: '0.5', made: double}
          - {type: double, rhs: '60 / mins', key: logic, value: '2', made: int}
        prompt: |
          A cyclist covers 12 km in 30 minutes. This code is meant to print her speed in kilometers per hour.

          ```java
          int km = 12;
          int mins = 30;
          @{type} hours = @{rhs};
          System.out.print(km / hours);
          ```

          What happens?
        choice:
          pick: key
          options:
            - id: compile
              text: It fails to compile
              why: The right side is an `int`, which `hours` can hold. The compiler does not check that the value makes sense.
            - id: crash
              text: It throws an exception
              why: That needs an integer division by zero to run. Here `@{rhs}` has the value `@{value}`, not 0.
            - id: logic
              text: It prints an incorrect speed
              why: '@{key == "crash" ? "Dividing an integer by zero gives no value at all, so nothing is printed." : "Java does not quietly drop the fraction to fit the variable. It rejects the assignment."}'
            - id: works
              text: It prints the correct speed
              why: That assumes that `hours` receives 0.5, but this declaration never stores that value.
        run:
          java: |
            String code = """
            prompt
            """;
            try (var w = new FileWriter("T.java")) { w.write("public class T { public static double m() { " + code.replace("System.out.print", "return ") + " } }"); }
            if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) != 0)
              System.out.println("compile");
            else try {
              var loader = new java.net.URLClassLoader(new java.net.URL[] {new File(".").toURI().toURL()});
              System.out.println(loader.loadClass("T").getMethod("m").invoke(null).equals(24.0) ? "works" : "logic");
            } catch (java.lang.reflect.InvocationTargetException e) { System.out.println("crash"); }
        steps:
          - title: Work out the type and value assigned to hours
            text: |
              `@{rhs}` has @{made == "int" ? "two integer operands" : "an operand with a decimal point"}, so it is the `@{made}` value `@{value}`.
          - title: Check the assignment as the compiler would
            text: |
              The variable has type `@{type}`. @{key == "compile" ? "Storing this value could lose a fraction, and there is no cast, so the compiler rejects the line." : "It can hold any integer value, so the code compiles."}
          - title: See what becomes of the last line
            text: |
              @{key == "compile" ? "It never runs, because a program with a compile-time error cannot start." : (key == "crash" ? "It divides the integer 12 by the integer 0, which throws an exception. That is a run-time error." : "It divides 12 by 2.0 and prints 6.0, although the true speed is 24 km/h. That is a logic error.")} The line should be `double hours = mins / 60.0;`.
        takeaway: Check the types first, then whether each operation can be carried out, and only then whether the result is right.
  - id: arithmetic-and-assignment
    title: Arithmetic and Assignment
    cards:
      - title: Quotient and remainder
        text: |
          With two `int` operands, `/` gives the whole-number quotient and `%` gives the remainder. So `47 / 10` is `4` and `47 % 10` is `7`. Dividing by 10 drops the last digit, and the remainder keeps only that digit. With 100, the same happens to the last two digits.

          When the left number is smaller, nothing is taken away: `3 / 10` is `0` and `3 % 10` is `3`.
      - title: One operation at a time
        text: |
          Parentheses go first. Then `*`, `/` and `%` run from left to right, and then `+` and `-` run from left to right.

          Each operation looks only at its **own** two operands to choose between integer and decimal arithmetic.

          ```java
          double p = 1.0 * 3 / 4;  // 0.75
          double q = 3 / 4 * 1.0;  // 0.0
          ```

          In the second line, `3 / 4` has already become `0` by the time the `double` joins in.
      - title: Updating a variable
        text: |
          An assignment works out its right side with the current values, then replaces the variable on the left. No other variable changes.

          The compound operators `+=`, `-=`, `*=`, `/=` and `%=` combine the old value with the **whole** right side. `n++` adds 1 and `n--` subtracts 1.

          ```java
          int n = 20;
          n -= 5 + 1;  // 14
          n /= 4;      // 3
          n++;         // 4
          ```
    problems:
      - id: five-operators
        title: An expression with five operators
        skill: 4
        variants:
          - {a: 5, b: 23, c: 4, d: 2}
          - {a: 9, b: 38, c: 5, d: 3}
          - {a: 4, b: 47, c: 10, d: 5}
        let:
          q: floor(b / c)
          r: mod(b, c)
        prompt: |
          What value is stored in `x`?

          ```java
          int n = @{b};
          int x = @{a} + n / @{c} * @{d} - n % @{c};
          ```
        number:
          answer: a + q * d - r
          slips:
            - value: a + floor(b * d / c) - r
              why: That carries the fraction of `n / @{c}` into the product. It is dropped as soon as the division is done.
            - value: a + floor(b / (c * d)) - r
              why: That multiplies `@{c} * @{d}` before dividing. The two operators share a rank and run from left to right.
        run:
          java: |
            prompt
            System.out.println(x);
        steps:
          - title: Group the operators by rank
            text: |
              Division, multiplication and remainder come before adding and subtracting. Java reads `@{a} + ((n / @{c}) * @{d}) - (n % @{c})`.
          - title: Find the quotient and the remainder
            text: |
              Since $@{b} = @{q} \times @{c} + @{r}$, the quotient `n / @{c}` is `@{q}` and the remainder `n % @{c}` is `@{r}`.
          - title: Combine the pieces
            text: |
              It is the whole-number quotient that gets multiplied.
              $$@{a} + @{q} \times @{d} - @{r} = @{a + q * d - r}$$
        takeaway: Integer division drops its fraction at once, before the next operator sees the result.
      - id: making-change
        title: Assembling a change maker
        skill: 6
        prompt: |
          The `int` variable `cents` holds an amount of change, such as 68. Arrange the statements so that `q` is the most quarters (25 cents) that fit, `d` is the most dimes (10 cents) that fit in the rest, and `cents` ends as what is still left.
        order:
          - text: '`int q = cents / 25;`'
            why: The quarters must be counted while `cents` still holds the full amount.
          - text: '`cents %= 25;`'
            why: Once the quarters are counted, their value can be removed.
          - text: '`int d = cents / 10;`'
            why: Dimes are counted from what the quarters left.
          - text: '`cents %= 10;`'
            why: This erases the dimes from `cents`, so they must already be counted.
        steps:
          - title: See which statements destroy information
            text: |
              A division only reads `cents`. A `%=` overwrites it with a remainder, so each coin must be counted before its `%=` runs.
          - title: Deal with the larger coin
            text: |
              From 68, `cents / 25` counts 2 quarters. Then `cents %= 25` leaves 18.
          - title: Repeat on what is left
            text: |
              From 18, `cents / 10` counts 1 dime, and `cents %= 10` leaves 8. As a check, $2 \times 25 + 10 + 8 = 68$.
        takeaway: Read everything that you need from a variable before an assignment overwrites it.
      - id: compound-updates
        title: Two variables and four updates
        skill: 6
        variants:
          - {a: 4, b: 3, m: 9}
          - {a: 5, b: 2, m: 9}
          - {a: 7, b: 4, m: 10}
        let:
          X: a * (b + 2)
          Y: X + b
          W: a * b + 2
        prompt: |
          What does this code print?

          ```java
          int x = @{a};
          int y = @{b};
          x *= y + 2;
          y += x;
          x %= @{m};
          y--;
          System.out.print(x + y);
          ```
        number:
          answer: mod(X, m) + Y - 1
          slips:
            - value: mod(W, m) + W + b - 1
              why: That reads `x *= y + 2` as `x = x * y + 2`. The whole right side is worked out before multiplying.
            - value: 2 * mod(X, m) + b - 1
              why: That lets `y` follow the later change to `x`. An assignment uses the value that `x` has at that moment.
        run:
          java: prompt
        steps:
          - title: Expand the compound multiplication
            text: |
              The right side acts as if it were in parentheses, so `x` becomes
              $$@{a} \times (@{b} + 2) = @{X}$$
          - title: Carry the newest values down the lines
            text: |
              Each statement changes only the variable on its left.

              | After | `x` | `y` |
              |---|---|---|
              | `y += x` | @{X} | @{Y} |
              | `x %= @{m}` | @{mod(X, m)} | @{Y} |
              | `y--` | @{mod(X, m)} | @{Y - 1} |
          - title: Evaluate what is printed
            text: |
              Both operands are numbers, so `+` adds them.
              $$@{mod(X, m)} + @{Y - 1} = @{mod(X, m) + Y - 1}$$
        takeaway: A compound assignment evaluates its entire right side before it touches the variable.
      - id: mixed-divisions
        title: Integers and doubles in one expression
        skill: 4
        variants:
          - {n: 7}
          - {n: 11}
          - {n: 19}
        let:
          q: floor(n / 4)
        prompt: |
          What does this code print?

          ```java
          int n = @{n};
          double a = n / 4 * 2.0;
          double b = 2.0 * n / 4;
          System.out.print(a + " " + b);
          ```
        choice:
          right: '`@{2 * q}.0 @{n / 2}`'
          wrong:
            - text: '`@{n / 2} @{n / 2}`'
              why: That lets the `2.0` affect the whole expression. In `a`, the integer division is over before the `2.0` is used.
            - text: '`@{2 * q}.0 @{2 * q}.0`'
              why: That works out `n / 4` first in `b` too. Going from left to right, the product comes first and is a `double`.
            - text: '`@{2 * q}.0 @{floor(n / 2)}.0`'
              why: That drops the fraction in `b` because 4 is an `int`. One `double` operand is enough to keep it.
        run:
          java: prompt
        steps:
          - title: Find which operation runs first in each line
            text: |
              `*` and `/` share a rank, so the left one goes first. That is the division for `a` and the multiplication for `b`.
          - title: Follow the types through a
            text: |
              `@{n} / 4` has two `int` operands and gives `@{q}`. Then `@{q} * 2.0` is `@{2 * q}.0`.
          - title: Follow the types through b
            text: |
              `2.0 * @{n}` is the `double` `@{2 * n}.0`. Dividing that by 4 keeps the fraction and gives `@{n / 2}`.
        takeaway: A `double` protects a division only if it has joined the calculation by the time the division runs.
      - id: drop-the-tens-digit
        title: Removing one digit from a number
        skill: 4
        kind: chain
        variants:
          - {n: 5382}
          - {n: 9164}
        let:
          H: floor(n / 100)
          U: mod(n, 10)
        prompt: |
          The `int` variable `n` is at least 100. Which expression gives the number that is left when the tens digit of `n` is removed? For example, @{n} should give @{10 * H + U}.
        choice:
          right: '`n / 100 * 10 + n % 10`'
          wrong:
            - text: '`n / 100 * 100 + n % 10`'
              why: That puts the leading digits back in their old places, so the tens digit turns into 0 and the result is @{100 * H + U}.
            - text: '`n * 10 / 100 + n % 10`'
              why: Multiplying first makes this `n / 10` plus the last digit, so the tens digit is never dropped.
            - text: '`n / 100 * 10 + n % 100`'
              why: The remainder by 100 keeps the last two digits, so the tens digit is added back in.
        run:
          java: |
            String[] option = {"n / 100 * 10 + n % 10", "n / 100 * 100 + n % 10", "n * 10 / 100 + n % 10", "n / 100 * 10 + n % 100"};
            for (int v = 0; v < 4; v++) {
              boolean ok = true;
              for (int n = 100; n < 20000; n++) {
                int[] got = {n / 100 * 10 + n % 10, n / 100 * 100 + n % 10, n * 10 / 100 + n % 10, n / 100 * 10 + n % 100};
                var s = new StringBuilder("" + n);
                ok &= s.deleteCharAt(s.length() - 2).toString().equals("" + got[v]);
              }
              if (ok) System.out.println(option[v]);
            }
        steps:
          - title: Isolate the digits on each side of the unwanted one
            text: |
              `n / 100` drops the last two digits and leaves `@{H}`. `n % 10` keeps only the ones digit, `@{U}`.
          - title: Make room for one digit
            text: |
              Only the ones digit has to follow the leading part, so shift that part by one place. `n / 100 * 10` is `@{10 * H}`.
          - title: Join the two parts
            text: |
              Adding fills the empty place: $@{10 * H} + @{U} = @{10 * H + U}$. The expression is `n / 100 * 10 + n % 10`.
        takeaway: Use division to drop digits, remainder to keep them, and multiplication to move them into place.
      - id: add-divide-multiply
        title: What three updates accomplish
        skill: 6
        kind: chain
        variants:
          - {c: 9, key: up}
          - {c: 5, key: nearest}
          - {c: 10, key: above}
        let:
          P: 10 * floor((40 + c) / 10)
          Q: 10 * floor((41 + c) / 10)
        prompt: |
          The `int` variable `x` starts with a value from 1 to 1000.

          ```java
          x += @{c};
          x /= 10;
          x *= 10;
          ```

          Afterward, `x` is a multiple of 10. In terms of its starting value, which multiple is it?
        choice:
          pick: key
          options:
            - id: up
              text: The least one at or above it
              why: That would turn 40 into 40 and 41 into 50. This code turns them into @{P} and @{Q}.
            - id: nearest
              text: The nearest one, with ties going up
              why: Rounding to the nearest needs half of 10 to be added. Adding @{c} pushes even 41 up to 50.
            - id: above
              text: The least one strictly above it
              why: Adding @{c} is not enough to lift an exact multiple to the next one, so 40 stays 40.
            - id: down
              text: The greatest one at or below it
              why: That describes the last two lines alone. The addition comes first and carries 45 up to 50.
        run:
          java: |
            var fits = new TreeSet<>(List.of("up", "nearest", "above", "down"));
            for (int s = 1; s <= 1000; s++) {
              int x = s;
            prompt
              if (x != 10 * Math.ceil(s / 10.0)) fits.remove("up");
              if (x != 10 * Math.round(s / 10.0)) fits.remove("nearest");
              if (x <= s || x - 10 > s) fits.remove("above");
              if (x > s) fits.remove("down");
            }
            fits.forEach(System.out::println);
        steps:
          - title: Work out what the last two lines do together
            text: |
              They do not cancel. The integer division drops the ones digit, and the multiplication puts a 0 in its place.
          - title: Try values on and around the boundaries
            text: |
              The addition decides which starting values reach the next ten before that digit is dropped.

              | Start | After `+=` | End |
              |---|---|---|
              | 40 | @{40 + c} | @{P} |
              | 41 | @{41 + c} | @{Q} |
              | 44 | @{44 + c} | @{10 * floor((44 + c) / 10)} |
              | 45 | @{45 + c} | 50 |
          - title: State the pattern
            text: |
              @{key == "up" ? "An exact multiple stays put and everything else rises, so the result is the least multiple at or above the start." : (key == "nearest" ? "A ones digit from 0 to 4 is dropped, and one from 5 to 9 carries. That is the nearest multiple, with ties going up." : "Every value rises, even an exact multiple, so the result is the least multiple strictly above the start.")}
        takeaway: To describe what code does, test it on an exact boundary and on the values just beside it.
  - id: casting-and-limits
    title: Casting and the Limits of Numbers
    cards:
      - title: A cast converts the value right after it
        text: |
          `(int)` cuts off the fractional part, which moves a number **toward zero**. So `(int) 6.9` is `6` and `(int) -6.9` is `-6`. `(double)` turns `6` into `6.0`.

          A cast runs before any arithmetic, unless parentheses say otherwise, and it never changes the variable that it reads.

          ```java
          double w = 1.5;
          int p = (int) w * 4;    // 4
          int q = (int) (w * 4);  // 6
          ```

          To round a positive `w`, push it half a unit away from zero first: `(int) (w + 0.5)`.
      - title: An int can overflow
        text: |
          An `int` runs from `Integer.MIN_VALUE` to `Integer.MAX_VALUE`, about 2.1 billion on each side of zero. A result beyond that range **overflows**. Java throws no exception. The value wraps around, so that `Integer.MAX_VALUE + 1` is `Integer.MIN_VALUE`.

          Any `int` operation can overflow, even in the middle of an expression. In `60000 * 60000 * 1.0`, the first product is already wrong when it becomes a `double`. Writing `1.0 * 60000 * 60000` avoids that.
      - title: A double can be slightly off
        text: |
          A `double` keeps about 16 significant digits, in binary. It holds every `int` exactly, and halves and quarters too. But most decimal fractions, such as 0.1, are stored as a close neighbor. The difference is **round-off error**.

          ```java
          System.out.print(0.7 + 0.1);
          // 0.7999999999999999
          ```

          The error is tiny, but a cast or an exact comparison can turn it into a visibly wrong answer. When exactness matters, count in whole units with an `int`.
    problems:
      - id: where-the-cast-sits
        title: Four places for a cast
        skill: 5
        variants:
          - {n: 11}
          - {n: 19}
        let:
          q: floor(n / 4)
        prompt: |
          The `int` variable `n` holds @{n}. Match each expression to its value as Java prints it.
        match:
          - left: '`(double) n / 4`'
            right: '`@{n / 4}`'
            why: The cast happens before the division, so the fraction is kept.
          - left: '`(double) (n / 4)`'
            right: '`@{q}.0`'
            why: The integer division has lost the fraction before the cast.
          - left: '`(int) (n / 4.0)`'
            right: '`@{q}`'
            why: The cast cuts the fraction off and leaves an `int`.
          - left: '`(int) (n / 4.0 + 0.5)`'
            right: '`@{q + 1}`'
            why: Adding a half before cutting rounds to the nearest integer.
        run:
          java: |
            int n = @{n};
            System.out.println((double) n / 4);
            System.out.println((double) (n / 4));
            System.out.println((int) (n / 4.0));
            System.out.println((int) (n / 4.0 + 0.5));
        steps:
          - title: Decide which divisions involve a double
            text: |
              `(double) n / 4` and `n / 4.0` each have a `double` operand, so they give `@{n / 4}`. Only `(n / 4)` is an integer division, giving `@{q}`.
          - title: Widen the integer quotient
            text: |
              Casting `@{q}` to `double` cannot bring back what was dropped. It prints as `@{q}.0`.
          - title: Truncate the other two
            text: |
              `(int)` cuts `@{n / 4}` down to `@{q}`. With the half added, it cuts `@{n / 4 + 0.5}` down to `@{q + 1}`.
        takeaway: Cast an operand to keep a fraction, because casting the finished quotient is too late.
      - id: cast-one-operand
        title: Casts inside two sums
        skill: 5
        variants:
          - {x: 4.75, y: 2.5}
          - {x: 6.5, y: 1.75}
        let:
          S: floor(x + y)
          T: floor(x) + y
        prompt: |
          What does this code print?

          ```java
          double x = @{x};
          double y = @{y};
          double p = (int) x + y;
          double q = (int) (x + y);
          System.out.print(p + " " + q);
          ```
        choice:
          right: '`@{T} @{S}.0`'
          wrong:
            - text: '`@{S}.0 @{S}.0`'
              why: That applies the cast in `p` to the whole sum. Without parentheses it converts only `x`.
            - text: '`@{T} @{S}`'
              why: The cast does give an `int`, but storing it in the `double` variable `q` widens it again.
            - text: '`@{T} @{S - 1}.0`'
              why: That drops the fraction of `x` before the second sum too. The earlier cast did not change `x`.
        run:
          java: prompt
        steps:
          - title: Find what the first cast applies to
            text: |
              It takes only `x`, giving `@{floor(x)}`. Adding `y` makes `p` equal to `@{T}`, and `x` itself is still `@{x}`.
          - title: Let the parentheses go first in the next line
            text: |
              The sum is `@{x + y}`, and the cast cuts it to the `int` `@{S}`.
          - title: Account for the variable's type
            text: |
              `q` is a `double`, so it stores `@{S}.0`. The output is `@{T} @{S}.0`.
        takeaway: A cast converts one value for one use, and the receiving variable's type decides how the result is stored.
      - id: past-the-largest-int
        title: Counting past the largest int
        skill: 5
        variants:
          - {a: 2, b: 5}
          - {a: 3, b: 9}
        prompt: |
          What is the value of `n` after this code runs?

          ```java
          int n = Integer.MAX_VALUE - @{a};
          n += @{b};
          ```
        choice:
          right: '`Integer.MIN_VALUE + @{b - a - 1}`'
          wrong:
            - text: '`Integer.MIN_VALUE + @{b - a}`'
              why: That forgets that the move from the largest value to the smallest uses up one of the @{b} steps.
            - text: '`Integer.MAX_VALUE`'
              why: An `int` does not stick at its limit. It wraps around to the other end of its range.
            - text: None, since an exception is thrown
              why: Integer overflow is silent. The program carries on with a wrong value.
        run:
          java: |
            prompt
            System.out.println("Integer.MIN_VALUE + " + ((long) n - Integer.MIN_VALUE));
        steps:
          - title: See how much room is left
            text: |
              The first @{a} of the @{b} added units bring `n` up to `Integer.MAX_VALUE`. That leaves @{b - a} to add.
          - title: Take the step that overflows
            text: |
              No larger `int` exists, so one more unit wraps around to `Integer.MIN_VALUE`, with no exception.
          - title: Add what remains
            text: |
              Counting continues upward from there, by $@{b} - @{a} - 1 = @{b - a - 1}$ more.
        takeaway: One past the largest `int` is the smallest `int`, and Java gives no warning.
      - id: round-a-negative
        title: Rounding a temperature below zero
        skill: 5
        prompt: |
          The `double` variable `t` holds a temperature between −50 and 0. Which expression always rounds it to the nearest integer? For example, −3.2 should give −3, and −3.8 should give −4.
        choice:
          right: '`(int) (t - 0.5)`'
          wrong:
            - text: '`(int) (t + 0.5)`'
              why: That is the rule for positive numbers. It turns −3.8 into −3.3, which is cut to −3.
            - text: '`(int) t - 1`'
              why: That lowers every value, so −3.2 becomes −4.
            - text: '`(int) t - 0.5`'
              why: The cast applies only to `t`, so −3.8 gives −3.5, which is not even an integer.
        run:
          java: |
            String[] option = {"(int) (t - 0.5)", "(int) (t + 0.5)", "(int) t - 1", "(int) t - 0.5"};
            for (int v = 0; v < 4; v++) {
              boolean ok = true;
              for (double t = -49.97; t < 0; t += 0.1)
                ok &= new double[] {(int) (t - 0.5), (int) (t + 0.5), (int) t - 1, (int) t - 0.5}[v] == Math.round(t);
              if (ok) System.out.println(option[v]);
            }
        steps:
          - title: Recall which way a cast moves a negative number
            text: |
              It cuts toward zero, so both −3.2 and −3.8 become −3. That is right for the first and wrong for the second.
          - title: Shift so that only the far values cross an integer
            text: |
              Moving half a unit away from zero means subtracting. Then −3.2 becomes −3.7, while −3.8 passes −4 and becomes −4.3.
          - title: Cast the shifted value
            text: |
              The parentheses in `(int) (t - 0.5)` make the cast wait for the subtraction. The results are −3 and −4, as required.
        takeaway: To round with a cast, first move the value half a unit away from zero.
      - id: missing-cent
        title: A cent that goes missing
        skill: 5
        kind: chain
        variants:
          - {p: 4.35, c: 435}
          - {p: 1.15, c: 115}
        prompt: |
          This code should print @{c}, but it prints @{c - 1}.

          ```java
          double price = @{p};
          int cents = (int) (price * 100);
          System.out.print(cents);
          ```

          Which expression, assigned to `cents` instead, gives @{c}?
        choice:
          right: '`(int) (price * 100 + 0.5)`'
          wrong:
            - text: '`(int) (price * 100.0)`'
              why: The multiplication was already done with `double` values, so the product is still just under @{c}.
            - text: '`(int) price * 100`'
              why: That cuts the price to whole dollars before multiplying, which gives @{100 * floor(p)}.
            - text: '`(int) ((price + 0.5) * 100)`'
              why: That adds half a dollar, not half a cent, so the result is about 50 too large.
        run:
          java: |
            double price = @{p};
            String[] option = {"(int) (price * 100 + 0.5)", "(int) (price * 100.0)", "(int) price * 100", "(int) ((price + 0.5) * 100)"};
            int[] got = {(int) (price * 100 + 0.5), (int) (price * 100.0), (int) price * 100, (int) ((price + 0.5) * 100)};
            for (int v = 0; v < 4; v++)
              if (got[v] == @{c} && (int) (price * 100) == @{c - 1}) System.out.println(option[v]);
        steps:
          - title: Work back from the wrong output
            text: |
              The cast gave @{c - 1}, so the product must be below @{c}. The value @{p} has no exact binary form, and round-off leaves the product a tiny amount short.
          - title: See why a tiny error costs a whole cent
            text: |
              `(int)` does not round. It discards the fractional part, however close to 1 that part is.
          - title: Round in the unit that you want
            text: |
              Adding 0.5 **after** converting to cents gives about @{c + 0.5}. A small error in either direction no longer matters, and the cast gives @{c}.
        takeaway: When a `double` should be a whole number, round it, because truncating can magnify round-off error.
      - id: exact-average
        title: Averaging any two ints
        skill: 5
        kind: chain
        variants:
          - {third: 'a / 2 + b / 2', key: two}
          - {third: 'a / 2.0 + b / 2.0', key: twothree}
        prompt: |
          The variables `a` and `b` may hold **any** positive `int` values. Which of these expressions always give their exact average?

          I. `(a + b) / 2.0`

          II. `((double) a + b) / 2`

          III. `@{third}`
        choice:
          pick: key
          options:
            - id: two
              text: II only
              why: Expression III works too. Each half is an exact `double`, and no `int` addition takes place.
            - id: twothree
              text: II and III only
              why: Expression III avoids overflow, but its integer divisions drop the halves. For 1 and 1 it gives 0.
            - id: onetwo
              text: I and II only
              why: In expression I, `a + b` is an `int` sum that can overflow before the `2.0` is used.
            - id: all
              text: I, II and III
              why: They are equal in algebra, but Java adds `a + b` as `int` values in expression I, and large ones overflow.
        run:
          java: |
            boolean p = true, q = true, r = true;
            int[] values = {1, 2, 7, 2000000000, Integer.MAX_VALUE};
            for (int a : values) for (int b : values) {
              long sum = (long) a + b;
              p &= 2.0 * ((a + b) / 2.0) == sum;
              q &= 2.0 * (((double) a + b) / 2) == sum;
              r &= 2.0 * (@{third}) == sum;
            }
            System.out.println((p ? "one" : "") + (q ? "two" : "") + (r ? "three" : ""));
        steps:
          - title: List the two things that can spoil int arithmetic
            text: |
              A sum can overflow, and a division can drop a fraction. So test with very large values and with odd values.
          - title: Try two large values in I and II
            text: |
              With 2 billion in each, the `int` sum in I wraps to a negative number. In II the cast comes first, so the sum is a `double` and is exact.
          - title: Try two odd values in III
            text: |
              Halving first keeps the total in range. With `a` and `b` both 1, `@{third}` is @{key == "two" ? "0, because each integer division drops a half. Only II is always right." : "1.0, because both divisions keep their halves. So II and III are always right."}
        takeaway: An expression is safe only if every intermediate result fits the type in which it is computed.
