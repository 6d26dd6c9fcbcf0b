skills:
  - Choose a valid call from a method's signature, comments and preconditions
  - Evaluate calls to static methods, including those of the Math class
  - Build and read random integer ranges made with Math.random
  - Construct objects and call their instance methods
  - Follow object references and spot a call on null
  - Evaluate concatenation and the String methods
lessons:
  - id: calling-methods
    title: Calling Methods
    cards:
      - title: A header is a contract
        text: |
          A method's **signature** is its name and its parameter types, in order. Arguments must match by position, although an `int` may stand in for a `double`. **Overloaded** methods share a name, and Java picks the one that fits the argument types best.

          ```java
          /** Precondition: n > 0 */
          public static double cut(int n)
          ```

          If this is in class `Pie`, call it as `Pie.cut(8)`. It returns a `double`. A `void` method returns nothing, so its call cannot be used as a value.

          A **precondition** is the caller's duty. The compiler does not check it.
      - title: The Math class
        text: |
          These methods are static, so you call them on the class name. When calls are nested, work from the inside out.

          | Call | Result |
          |---|---|
          | `Math.abs(-6)` | `6` |
          | `Math.abs(-6.0)` | `6.0` |
          | `Math.pow(2, 5)` | `32.0` |
          | `Math.sqrt(49)` | `7.0` |

          `abs` returns the type that it was given. `pow` and `sqrt` **always** return a `double`. None of them changes its argument, because a method receives only a copy of each value.
      - title: Stretch, cut, shift
        text: |
          `Math.random()` returns a `double` that is at least 0.0 and **less than** 1.0. To get a random integer, multiply by the number of possible values, cast to `int`, and add the smallest value.

          ```java
          double r = Math.random();
          int n = (int) (r * 4) + 10;
          ```

          The product is below 4, so the cast gives 0, 1, 2 or 3, each equally likely. Then `n` is 10 to 13. Multiplying again after the cast would spread those four values apart.
    problems:
      - id: nested-math-calls
        title: Math calls inside one another
        skill: 2
        variants:
          - {a: 4, b: 13, r: 3}
          - {a: 6, b: 31, r: 5}
          - {a: 2, b: 51, r: 7}
        prompt: |
          What does this code print?

          ```java
          int gap = Math.abs(@{a} - @{b});
          int r = (int) Math.sqrt(gap);
          System.out.print(
              Math.pow(2, r) + gap / 2);
          ```
        choice:
          right: '`@{2^r + floor((b - a) / 2)}.0`'
          wrong:
            - text: '`@{2^r + floor((b - a) / 2)}`'
              why: That expects an `int` from `Math.pow`. It returns a `double` even when both arguments are `int` values.
            - text: '`@{2^r + (b - a) / 2}`'
              why: That keeps the half in `gap / 2`. Both of its operands are `int` values, so the half is dropped.
            - text: '`@{r^2 + floor((b - a) / 2)}.0`'
              why: That squares `r`. The first argument of `Math.pow` is the base, and the second is the exponent.
        run:
          java: prompt
        steps:
          - title: Evaluate each argument before its call
            text: |
              `@{a} - @{b}` is `@{a - b}`, so `gap` is `@{b - a}`. Its square root is `@{r}.0`, which the cast turns into `@{r}`.
          - title: Find the two terms with their types
            text: |
              `Math.pow(2, @{r})` raises 2 to the power @{r} and returns the `double` `@{2^r}.0`. The integer division `@{b - a} / 2` gives `@{floor((b - a) / 2)}`.
          - title: Add a double to an int
            text: |
              The sum is a `double`, so it prints with a decimal point as `@{2^r + floor((b - a) / 2)}.0`.
        takeaway: Track the return type of each call as well as its value.
      - id: call-within-the-contract
        title: A call that keeps to the documentation
        skill: 1
        prompt: |
          The class `Fare` contains this method.

          ```java
          /** Returns each rider's share.
           *  Precondition: riders > 0 */
          public static double split(
              double total, int riders)
          ```

          Which statement, in another class, compiles **and** meets the precondition? The variable `d` is a `double` and `k` is an `int`.
        choice:
          right: '`d = Fare.split(30, 9 / 2);`'
          wrong:
            - text: '`d = Fare.split(30.0, 2 / 9);`'
              why: This compiles, but `2 / 9` is 0, which breaks the precondition.
            - text: '`k = Fare.split(30.0, 3);`'
              why: The arguments fit, but the method returns a `double`, which cannot be stored in `k` without a cast.
            - text: '`d = Fare.split(3, 30.0);`'
              why: Arguments are matched by position, and the `double` 30.0 cannot be passed to `riders`.
        run:
          java: |
            String[] option = {"d = Fare.split(30, 9 / 2);", "d = Fare.split(30.0, 2 / 9);", "k = Fare.split(30.0, 3);", "d = Fare.split(3, 30.0);"};
            double[] riders = {9 / 2, 2 / 9, 3, 30.0};
            for (int v = 0; v < 4; v++) {
              try (var w = new FileWriter("T.java")) { w.write("class Fare { static double split(double t, int r) { return t / r; } } class T { double d; int k; { " + option[v] + " } }"); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0 && riders[v] > 0)
                System.out.println(option[v]);
            }
        steps:
          - title: Match the argument types by position
            text: |
              `total` accepts a `double` or an `int`, but `riders` accepts only an `int`. So `30.0` cannot be the second argument.
          - title: Check where the result goes
            text: |
              The return type is `double`, even when the share is a whole number. It can be stored in `d` but not in `k`.
          - title: Evaluate the argument that has a precondition
            text: |
              Integer division makes `2 / 9` equal to 0 and `9 / 2` equal to 4. Only `Fare.split(30, 9 / 2)` also has a positive number of riders.
        takeaway: A good call satisfies the parameter types, the return type and the precondition, and the compiler checks only the types.
      - id: largest-random-value
        title: The top of a random range
        skill: 3
        variants:
          - {n: 6, k: 5, c: 10}
          - {n: 8, k: 3, c: 4}
          - {n: 5, k: 4, c: 7}
        prompt: |
          What is the greatest value that `prize` can receive?

          ```java
          double r = Math.random();
          int prize =
              (int) (r * @{n}) * @{k} + @{c};
          ```
        number:
          answer: (n - 1) * k + c
          slips:
            - value: n * k + c
              why: That lets `r` reach 1.0. It is always less, so the cast never gives @{n}.
            - value: n * k - 1 + c
              why: That multiplies by @{k} before casting. The cast applies to `(r * @{n})` alone.
        run:
          java: |
            double r = Math.nextDown(1.0);
            System.out.println((int) (r * @{n}) * @{k} + @{c});
        steps:
          - title: Find the range of the product in parentheses
            text: |
              `r` is at least 0 and less than 1, so `r * @{n}` is at least 0 and less than @{n}.
          - title: Apply the cast
            text: |
              It runs before the next multiplication and leaves an integer from 0 to @{n - 1}.
          - title: Scale and shift the largest of those
            text: |
              The prizes start at @{c} and rise in steps of @{k}, up to
              $$@{n - 1} \times @{k} + @{c} = @{(n - 1) * k + c}$$
        takeaway: The factor inside the cast counts the outcomes, and a factor outside it sets their spacing.
      - id: random-across-zero
        title: A random integer on both sides of zero
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 5, n: 9}
          - {a: 4, b: 7, n: 12}
          - {a: 5, b: 2, n: 8}
        prompt: |
          The variable `r` holds the result of `Math.random()`. Which expression gives a random integer from −@{a} to @{b}, inclusive, with every value equally likely?
        choice:
          right: '`(int) (r * @{n}) - @{a}`'
          wrong:
            - text: '`(int) (r * @{n - 1}) - @{a}`'
              why: That multiplies by the distance between the ends, which is one less than the number of values. It never gives @{b}.
            - text: '`(int) (r * @{n} - @{a})`'
              why: That casts after shifting. Values on both sides of zero are cut toward it, so 0 comes up twice as often as it should.
            - text: '`(int) r * @{n} - @{a}`'
              why: The cast applies to `r` alone and always gives 0, so the result is always −@{a}.
        run:
          java: |
            String[] option = {"(int) (r * @{n}) - @{a}", "(int) (r * @{n - 1}) - @{a}", "(int) (r * @{n} - @{a})", "(int) r * @{n} - @{a}"};
            for (int v = 0; v < 4; v++) {
              var seen = new ArrayList<Integer>();
              for (int j = 0; j < 100 * @{n}; j++) {
                double r = (j + 0.5) / (100 * @{n});
                seen.add(new int[] {(int) (r * @{n}) - @{a}, (int) (r * @{n - 1}) - @{a}, (int) (r * @{n} - @{a}), (int) r * @{n} - @{a}}[v]);
              }
              boolean ok = true;
              for (int x = -@{a}; x <= @{b}; x++) ok &= Collections.frequency(seen, x) == 100;
              if (ok) System.out.println(option[v]);
            }
        steps:
          - title: Count the values that are wanted
            text: |
              Both ends are included, so there are $@{b} - (-@{a}) + 1 = @{n}$ of them.
          - title: Make that many equally likely integers
            text: |
              `(int) (r * @{n})` gives 0 to @{n - 1}. The product is never negative, so each integer comes from a stretch of the same length.
          - title: Shift only after the cast
            text: |
              Subtracting @{a} gives −@{a} to @{b}. Inside the cast, the subtraction would let both −0.6 and 0.6 be cut to 0.
        takeaway: Cast while the random value is still nonnegative, and shift it afterward.
      - id: which-overload-runs
        title: Two methods with one name
        skill: 1
        kind: chain
        variants:
          - {n: 9}
          - {n: 15}
          - {n: 13}
        let:
          h: floor(n / 2)
        prompt: |
          A class contains these two methods.

          ```java
          public static int f(int x) {
            return x / 2;
          }

          public static double f(double x) {
            return x + 0.5;
          }
          ```

          What is the value of `f(f(@{n}) * 1.0) + f(3)` in that class?
        choice:
          right: '`@{h + 1.5}`'
          wrong:
            - text: '`@{floor(h / 2) + 1}`'
              why: That sends `@{h}.0` to the `int` version because its value is whole. The choice depends on its type.
            - text: '`@{h + 4}.0`'
              why: That sends 3 to the `double` version because the sum is a `double`. Only the argument's own type matters.
            - text: '`@{n / 2 + 2}`'
              why: That keeps the halves in `x / 2`. In the `int` version, this is integer division.
        run:
          java: |
            class T {
            prompt
              void go() { System.out.println(f(f(@{n}) * 1.0) + f(3)); }
            }
            new T().go();
        steps:
          - title: Start with the innermost call
            text: |
              `@{n}` is an `int`, so the `int` version is the exact match. It returns `@{n} / 2`, which is `@{h}`.
          - title: Find the type of the outer argument
            text: |
              `@{h} * 1.0` is the `double` `@{h}.0`. Only the `double` version can accept it, and that returns `@{h + 0.5}`.
          - title: Choose afresh for the remaining call
            text: |
              `f(3)` has an `int` argument and returns `1`. The total is $@{h + 0.5} + 1 = @{h + 1.5}$.
        takeaway: Java chooses an overload separately for each call, using only the types of its arguments.
      - id: formula-with-abs
        title: What a formula with an absolute value returns
        skill: 2
        kind: chain
        variants:
          - {op: '+', key: larger, out: 10}
          - {op: '-', key: smaller, out: 3}
        prompt: |
          Both arguments of this method are between 0 and 1000.

          ```java
          public static int mix(int a,
                                int b) {
            int d = Math.abs(a - b);
            return (a + b @{op} d) / 2;
          }
          ```

          Which describes the value that it always returns?
        choice:
          pick: key
          options:
            - id: larger
              text: The larger argument
              why: That would need the gap to be added. Subtracting it brings the larger value down to the smaller.
            - id: smaller
              text: The smaller argument
              why: That would need the gap to be subtracted. Adding it brings the smaller value up to the larger.
            - id: fixed
              text: 'The @{key == "larger" ? "first" : "second"} argument'
              why: That treats `d` as `a - b`, which is true only when `a` is at least `b`.
            - id: average
              text: The average, rounded down
              why: That ignores `d`, which moves the result from the midpoint by half of the gap.
        run:
          java: |
            class T {
            prompt
            }
            var fits = new TreeSet<>(List.of("larger", "smaller"));
            for (int a = 0; a <= 1000; a++) for (int b = 0; b <= 1000; b++) {
              if (T.mix(a, b) != Math.max(a, b)) fits.remove("larger");
              if (T.mix(a, b) != Math.min(a, b)) fits.remove("smaller");
            }
            fits.forEach(System.out::println);
        steps:
          - title: Say what d measures
            text: |
              Call the larger argument $L$ and the smaller one $S$. Whichever comes first, the absolute value makes `d` equal to $L - S$.
          - title: Simplify the numerator
            text: |
              The sum `a + b` is $L + S$ in either order.
              $$(L + S) @{op} (L - S) = 2@{key == "larger" ? "L" : "S"}$$
              That is even, so dividing by 2 loses nothing and leaves the @{key} argument.
          - title: Test both orders
            text: |
              `mix(3, 10)` and `mix(10, 3)` both compute `(13 @{op} 7) / 2`, which is `@{out}`.
        takeaway: The absolute value of a difference is the larger value minus the smaller, whatever their order.
  - id: objects-and-references
    title: Objects and References
    cards:
      - title: Build an object, then ask it
        text: |
          A class is a blueprint, and an **object** is one thing built from it. The keyword `new` calls a **constructor**, which has the class's name. Its arguments must match one constructor's parameter types, in order.

          ```java
          Lamp desk = new Lamp("red", 40);
          desk.dim(10);
          int w = desk.getWatts();
          ```

          An **instance method** is called on an object, not on the class name, and it uses that object's own data. If a method returns an object, you can call another method on the result. Such a chain runs from left to right.
      - title: A variable holds a reference
        text: |
          An object variable holds a **reference**, an arrow to the object. Assignment copies the arrow, not the object.

          ```java
          Lamp p = new Lamp("red", 40);
          Lamp q = p;
          q.dim(10);
          ```

          There is one lamp with two names, so `p` sees the change too. Assigning something else to `q` would move only the arrow of `q`.
        figures:
          - alt: The variables p and q both point to one Lamp object with 30 watts.
            graph: |
              digraph {
                rankdir=LR
                p [shape=plain]; q [shape=plain]
                o [shape=box, label="Lamp\nwatts 30", color=blue]
                p -> o; q -> o
              }
      - title: A reference to nothing
        text: |
          The value `null` means that a variable refers to no object. You may copy it, compare it or print it. But calling a method on it throws a `NullPointerException` when that line runs.

          ```java
          String s = "";
          String t = null;
          int m = s.length();  // 0
          int n = t.length();  // throws
          ```

          An empty string is a real object with no characters. Setting one variable to `null` does not affect other references to the same object.
    problems:
      - id: constructor-that-fits
        title: Choosing among two constructors
        skill: 4
        prompt: |
          The class `Tent` has exactly two constructors.

          ```java
          public Tent(int beds)
          public Tent(String id, double kg)
          ```

          Which expression creates a `Tent` without a compile-time error?
        choice:
          right: '`new Tent("4", 2)`'
          wrong:
            - text: '`new Tent()`'
              why: Java supplies a constructor with no parameters only when a class declares none of its own.
            - text: '`new Tent(4.0)`'
              why: The one-parameter constructor needs an `int`, and a `double` is not narrowed automatically.
            - text: '`new Tent(4, 2.0)`'
              why: With two arguments, the first must be a `String`. The number 4 is not converted to text.
        run:
          java: |
            for (String s : List.of("new Tent(\"4\", 2)", "new Tent()", "new Tent(4.0)", "new Tent(4, 2.0)")) {
              try (var w = new FileWriter("T.java")) { w.write("class Tent { Tent(int b) {} Tent(String i, double k) {} } class T { Tent t = " + s + "; }"); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: List the argument patterns that are allowed
            text: |
              A call must pass either one `int`, or a `String` followed by a `double`. No constructor takes zero arguments.
          - title: Read the type of each literal
            text: |
              `4` is an `int` and `4.0` is a `double`. The quotation marks make `"4"` a `String`.
          - title: Allow only the automatic conversion
            text: |
              An `int` can widen to a `double`, so `new Tent("4", 2)` passes `2.0` to `kg`. Nothing turns `4.0` into an `int` or `4` into a `String`.
        takeaway: A constructor call must match one declared list of parameter types, apart from widening an `int`.
      - id: three-names-two-jars
        title: Three variables and their jars
        skill: 5
        variants:
          - {x: 10, y: 20, m: 3, n: 5}
          - {x: 7, y: 30, m: 6, n: 2}
          - {x: 15, y: 4, m: 1, n: 8}
        prompt: |
          `new Jar(n)` makes a jar of `n` coins. Its method `add(k)` puts in `k` more, and `get()` returns how many it holds. What does this code print?

          ```java
          Jar a = new Jar(@{x});
          Jar b = new Jar(@{y});
          Jar c = a;
          a = b;
          c.add(@{m});
          a.add(@{n});
          System.out.print(
              b.get() + c.get());
          ```
        number:
          answer: x + y + m + n
          slips:
            - value: x + y + m
              why: That treats `a = b` as making a copy of the jar. Both names refer to one jar, so `b` sees the @{n} added coins.
            - value: 2 * (y + m + n)
              why: That makes `c` follow `a` to the second jar. Reassigning `a` does not move `c`.
        run:
          java: |
            class Jar { int n; Jar(int k) { n = k; } void add(int k) { n += k; } int get() { return n; } }
            prompt
        steps:
          - title: Draw the arrows after the assignments
            text: |
              There are two uses of `new`, so there are two jars. `c` copies the arrow to the first jar, and then `a` is pointed at the second.
            figures:
              - alt: The variable c points to the jar of @{x} coins. Both a and b point to the jar of @{y} coins.
                graph: |
                  digraph {
                    node [shape=plain]; c; a; b
                    node [shape=box, color=blue]
                    j [label="@{x} coins"]; k [label="@{y} coins"]
                    c -> j; a -> k; b -> k
                  }
          - title: Send each call along its arrow
            text: |
              `c.add(@{m})` brings the first jar to @{x + m}. `a.add(@{n})` brings the second jar to @{y + n}.
          - title: Read the jars that are printed
            text: |
              `b` refers to the second jar and `c` to the first.
              $$@{y + n} + @{x + m} = @{x + y + m + n}$$
        takeaway: Assignment moves one arrow, while a method call changes the object for every arrow that points to it.
      - id: valid-instance-call
        title: Using an object's methods correctly
        skill: 4
        prompt: |
          The class `Oven` has these methods.

          ```java
          public void heat(int degrees)
          public int getTemp()
          ```

          In another class, `v` refers to an `Oven`. Which statement compiles?
        choice:
          right: '`v.heat(v.getTemp() / 2);`'
          wrong:
            - text: '`Oven.heat(v.getTemp() / 2);`'
              why: The method `heat` is not static, so it must be called on an object and not on the class name.
            - text: '`int t = v.heat(20);`'
              why: A `void` method gives back no value to store.
            - text: '`v.heat(20).getTemp();`'
              why: Chaining needs the earlier call to return an object, but `heat` returns nothing.
        run:
          java: |
            for (String s : List.of("v.heat(v.getTemp() / 2);", "Oven.heat(v.getTemp() / 2);", "int t = v.heat(20);", "v.heat(20).getTemp();")) {
              try (var w = new FileWriter("T.java")) { w.write("class Oven { void heat(int d) {} int getTemp() { return 0; } } class T { Oven v; { " + s + " } }"); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: Decide what must stand before the dot
            text: |
              Neither header says `static`, so both methods need a particular oven, such as `v`.
          - title: See which call produces a value
            text: |
              `getTemp` returns an `int`, so its call can go wherever an `int` can. A call to the `void` method `heat` must be a whole statement.
          - title: Fit the two together
            text: |
              In `v.heat(v.getTemp() / 2);` the inner call supplies an `int` argument, and nothing tries to use a result from `heat`.
        takeaway: Instance methods need an object, and only a method with a return value can be part of a larger expression.
      - id: where-null-strikes
        title: Following a null through three variables
        skill: 5
        kind: chain
        variants:
          - {w: fern, n: 4}
          - {w: cactus, n: 6}
        prompt: |
          What happens when this code runs?

          ```java
          String a = "@{w}";
          String b = a;
          String c = "";
          a = null;
          System.out.print(b.length());
          b = c;
          c = a;
          System.out.print(b.length());
          System.out.print(c.length());
          ```
        choice:
          right: It prints `@{n}0`, then throws an exception
          wrong:
            - text: It throws an exception before printing anything
              why: Setting `a` to `null` does not destroy the string. `b` still refers to it.
            - text: It prints `@{n}`, then throws an exception
              why: At that point `b` refers to the empty string, which is a real object. The later change to `c` does not move `b`.
            - text: It prints `@{n}00` and ends normally
              why: That treats `null` as a string of length 0. It is no object at all, so `c.length()` fails.
        run:
          java: |
            try {
            prompt
              System.out.print(" and no exception");
            } catch (NullPointerException e) {}
        steps:
          - title: See what setting a to null changes
            text: |
              Only the variable `a` changes. `b` keeps its own reference to `"@{w}"`, so the first call prints `@{n}`.
          - title: Copy the references in order
            text: |
              `b = c` points `b` at the empty string. After that, `c = a` copies `null` into `c` and leaves `b` alone.
          - title: Make the last two calls
            text: |
              `b.length()` prints `0`. `c.length()` has no object to act on, so it throws a `NullPointerException`.
        takeaway: To spot a call on `null`, check what the variable before the dot holds at that moment.
      - id: returned-object-ignored
        title: A method that returns a new object
        skill: 4
        kind: chain
        variants:
          - {s: 5, a: 2, b: 3}
          - {s: 4, a: 5, b: 1}
        prompt: |
          `new Rope(n)` makes a rope of length `n`. The class has these methods.

          ```java
          /** Lengthens this rope by k. */
          public void extend(int k)

          /** Returns a new rope, twice as
           *  long. This one is unchanged.*/
          public Rope doubled()
          ```

          What are the lengths of `p` and `q` after this code runs?

          ```java
          Rope p = new Rope(@{s});
          Rope q = p;
          p.doubled().extend(@{a});
          q.extend(@{b});
          q = q.doubled();
          ```
        choice:
          right: '@{s + b} and @{2 * (s + b)}'
          wrong:
            - text: '@{s} and @{2 * (s + b)}'
              why: That treats `q` as a separate rope from the start. When `q.extend(@{b})` runs, it is the same rope as `p`.
            - text: '@{s + a + b} and @{2 * (s + a + b)}'
              why: That applies `extend(@{a})` to `p`. In a chain, it acts on the new rope that `doubled` returned.
            - text: '@{2 * (s + b)} and @{2 * (s + b)}'
              why: That moves `p` along with `q` in the last line. An assignment changes only the variable on its left.
        run:
          java: |
            class Rope { int n; Rope(int k) { n = k; } void extend(int k) { n += k; } Rope doubled() { return new Rope(2 * n); } }
            Rope p = new Rope(@{s});
            Rope q = p;
            p.doubled().extend(@{a});
            q.extend(@{b});
            q = q.doubled();
            System.out.println(p.n + " and " + q.n);
        steps:
          - title: Find which rope the chained call changes
            text: |
              `p.doubled()` returns a new rope of length @{2 * s}, and `extend(@{a})` lengthens that one. No variable keeps it, and the original is still @{s} long.
          - title: Apply the change made through q
            text: |
              `p` and `q` refer to the same rope, so `q.extend(@{b})` makes it @{s + b} long for both.
          - title: Follow the last assignment
            text: |
              This time the new rope, of length @{2 * (s + b)}, is stored in `q`. `p` stays with the rope of length @{s + b}.
        takeaway: Read the documentation to see whether a method changes its object or returns a new one that you must store.
      - id: linked-partners
        title: References returned by a method
        skill: 5
        kind: chain
        prompt: |
          Each `Runner` stores a reference to the next runner in a relay, which is `null` at first. `setNext(r)` stores `r`, and `getNext()` returns what is stored. `getName()` returns the name given to the constructor.

          ```java
          Runner a = new Runner("Ana");
          Runner b = new Runner("Bo");
          Runner c = new Runner("Cy");
          a.setNext(b);
          b.setNext(c);
          b = c;
          b.setNext(a);
          c = null;
          Runner r = a.getNext().getNext();
          System.out.print(r.getName());
          ```

          What is the result?
        choice:
          right: It prints `Cy`
          wrong:
            - text: It prints `Ana`
              why: That lets `b = c` change the link stored inside Ana. She holds her own copy of the reference to Bo.
            - text: It prints `Bo`
              why: That follows only one link. The second `getNext` is called on Bo and moves one runner further.
            - text: It throws a `NullPointerException`
              why: Setting the variable `c` to `null` does not erase the reference to Cy that Bo stores.
        run:
          java: |
            class Runner {
              String name; Runner next;
              Runner(String n) { name = n; }
              void setNext(Runner r) { next = r; }
              Runner getNext() { return next; }
              String getName() { return name; }
            }
            prompt
        steps:
          - title: Record the links between objects, not variables
            text: |
              The first two calls link Ana to Bo and Bo to Cy. Each runner stores a copy of the reference that it was given.
          - title: See what the reassignments affect
            text: |
              After `b = c`, the variable `b` refers to Cy, so `b.setNext(a)` links Cy to Ana. `c = null` clears one variable and no link.
            figures:
              - alt: Ana links to Bo, Bo to Cy, and Cy back to Ana. The variable a points to Ana and b points to Cy.
                graph: |
                  digraph {
                    layout=neato; node [shape=box, color=blue]
                    Ana [pos="0.8,0!"]; Bo [pos="1.6,0.7!"]; Cy [pos="2.4,0!"]
                    a [shape=plain, pos="0,0!"]; b [shape=plain, pos="3.2,0!"]
                    Ana -> Bo -> Cy -> Ana; a -> Ana; b -> Cy
                  }
          - title: Follow the chain from the left
            text: |
              `a.getNext()` is Bo, and Bo's `getNext()` is Cy. So the code prints `Cy`.
        takeaway: An object keeps its own copy of a reference, whatever later happens to the variable that supplied it.
  - id: working-with-strings
    title: Working with Strings
    cards:
      - title: Positions start at zero
        text: |
          A string's indexes run from 0 to `length() - 1`. `substring(from, to)` includes `from` but stops **before** `to`. With one argument, it runs to the end. For `s = "banana"`:

          | Call | Result |
          |---|---|
          | `s.substring(1, 4)` | `"ana"` |
          | `s.substring(4)` | `"na"` |
          | `s.substring(6)` | `""` |
          | `s.indexOf("na")` | `2` |
          | `s.indexOf("x")` | `-1` |

          `indexOf` gives the index at which the first match starts, or −1 if there is no match. A `substring` argument that is negative or greater than the length throws a `StringIndexOutOfBoundsException`.
      - title: Strings never change
        text: |
          A `String` is **immutable**. Its methods and the `+` operator build new strings, and the result is lost unless you store it.

          The operator `+` joins text when at least one of its two operands is a string. Otherwise it adds. It runs from left to right, after any `*` or `/`.

          ```java
          String p = 1 + 1 + "x";  // 2x
          String q = "x" + 1 + 1;  // x11
          ```
      - title: Comparing strings
        text: |
          `a.equals(b)` tells whether two strings have the same characters. `a.compareTo(b)` is **negative** if `a` comes first, zero if they are equal, and **positive** if `a` comes later.

          The first position where they differ decides. Digits come before capital letters, and all capitals come before lowercase letters. If one string is the start of the other, the shorter comes first.

          So `"cart".compareTo("cat")` is negative, because r comes before t. Length plays no part there.
    problems:
      - id: plus-signs-and-text
        title: Plus signs on both sides of a string
        skill: 6
        variants:
          - {a: 2, b: 5}
          - {a: 4, b: 3}
        prompt: |
          What does this code print?

          ```java
          int a = @{a};
          int b = @{b};
          System.out.print(
              a + b + "-" + a + b * 2);
          ```
        choice:
          right: '`@{a + b}-@{a}@{2 * b}`'
          wrong:
            - text: '`@{a + b}-@{a + 2 * b}`'
              why: That adds the numbers after the dash. By then the left operand is a string, so each `+` joins.
            - text: '`@{a}@{b}-@{a}@{2 * b}`'
              why: That joins from the very start. The leftmost `+` has two `int` operands, so it adds.
            - text: '`@{a}@{b}-@{a + 2 * b}`'
              why: That works from right to left. Java starts at the left, so the adding happens before the dash.
        run:
          java: prompt
        steps:
          - title: Do the higher-ranked operation
            text: |
              Multiplication comes before any `+`, so `b * 2` becomes `@{2 * b}`.
          - title: Move right until a string appears
            text: |
              `a + b` adds two numbers and gives `@{a + b}`. Joining the dash makes the string `"@{a + b}-"`.
          - title: Attach the remaining values
            text: |
              Each later `+` has a string on its left. It attaches `@{a}` and then `@{2 * b}`, giving `@{a + b}-@{a}@{2 * b}`.
        takeaway: Going from left to right, plus adds until it meets a string and joins from then on.
      - id: compare-to-order
        title: Ordering strings with compareTo
        skill: 6
        prompt: |
          Arrange these strings so that `a.compareTo(b)` is negative whenever `a` is listed before `b`.
        order:
          - text: '`"Plum"`'
            why: A capital letter comes before every lowercase letter.
          - text: '`"pea"`'
            why: It is the start of both longer lowercase words, so it precedes them.
          - text: '`"peanut"`'
            why: It extends `"pea"`, and its n comes before the r of `"pear"`.
          - text: '`"pear"`'
            why: The first difference from `"peanut"` decides, although this word is shorter.
        run:
          java: |
            for (String s : new TreeSet<>(List.of("pear", "pea", "Plum", "peanut")))
              System.out.println('"' + s + '"');
        steps:
          - title: Compare the characters at index 0
            text: |
              A negative result means that `a` comes earlier. Capital P precedes lowercase p, so `"Plum"` leads, whatever follows.
          - title: Handle the word that runs out
            text: |
              The other three agree for three letters. `"pea"` ends there, so it comes before both longer words.
          - title: Find the first difference in the remaining pair
            text: |
              At index 3, n precedes r. So `"peanut"` comes before `"pear"`.
        takeaway: The first differing character decides a comparison, and length matters only when there is none.
      - id: search-the-remainder
        title: Searching a shortened string
        skill: 6
        variants:
          - {s: 'rain or train', t: ain, f: 1, g: 10}
          - {s: 'bookkeeper book', t: ok, f: 2, g: 13}
          - {s: 'the other one', t: he, f: 1, g: 6}
        prompt: |
          What does this code print?

          ```java
          String s = "@{s}";
          int k = s.indexOf("@{t}");
          s = s.substring(k + 1);
          k = s.indexOf("@{t}");
          System.out.print(k);
          ```
        number:
          answer: g - f - 1
          slips:
            - value: g
              why: That is the position of the second match in the original string. The shortened string is numbered from 0 again.
            - value: g - f
              why: That counts the characters of the shortened string from 1. Its first character has index 0.
            - value: f
              why: That assumes that `s` is unchanged. The new string is assigned back to `s`.
        run:
          java: prompt
        steps:
          - title: Locate the first match
            text: |
              Counting from 0, `"@{t}"` first starts at index @{f}.
          - title: Write out the new string
            text: |
              `substring(@{f + 1})` drops @{f + 1} characters, including the start of that match. Now `s` is `"@{s[f + 2:end]}"`.
          - title: Search again from its own index 0
            text: |
              Spaces count as characters. The next match was at index @{g} and has moved left by @{f + 1}.
              $$@{g} - @{f + 1} = @{g - f - 1}$$
        takeaway: A substring has its own indexes, which start again at zero.
      - id: unchanged-by-a-call
        title: Two names and three string operations
        skill: 6
        kind: chain
        variants:
          - {w: stone}
          - {w: grape}
        prompt: |
          What does this code print?

          ```java
          String a = "@{w}";
          String b = a;
          a += "s";
          a.substring(2);
          b = b.substring(1);
          System.out.print(a + " " + b);
          ```
        choice:
          right: '`@{w}s @{w[2:5]}`'
          wrong:
            - text: '`@{w[3:5]}s @{w[2:5]}`'
              why: That lets `a.substring(2)` shorten `a`. It returns a new string, which is never stored.
            - text: '`@{w}s @{w[2:5]}s`'
              why: That lets `b` see the added letter. `+=` builds a new string for `a` and leaves the shared one unchanged.
            - text: '`@{w}s @{w[2:2]}`'
              why: That reads `substring(1)` as the one character at index 1. It runs from there to the end.
        run:
          java: prompt
        steps:
          - title: Decide what the concatenation changes
            text: |
              Strings are immutable, so `a += "s"` makes the new string `"@{w}s"` and points `a` at it. `b` still refers to `"@{w}"`.
          - title: Look for a result that is thrown away
            text: |
              `a.substring(2)` builds `"@{w[3:5]}s"`, but nothing is assigned, so `a` stays as it was.
          - title: Apply the call whose result is kept
            text: |
              `b.substring(1)` drops the first letter of `"@{w}"`, and `b` receives `"@{w[2:5]}"`.
        takeaway: A string variable changes only when it is on the left of an assignment.
      - id: swap-around-a-dash
        title: Swapping the two halves of a code
        skill: 6
        kind: chain
        variants:
          - {L: AB, R: '507', k: 2}
          - {L: WXYZ, R: '81', k: 4}
        prompt: |
          The string `s` has one dash, with text on both sides. The code should swap the two sides, so that `"@{L}-@{R}"` becomes `"@{R}-@{L}"`.

          ```java
          int k = s.indexOf("-");
          s = s.substring(/* A */) + "-"
              + s.substring(/* B */);
          ```

          Which arguments should replace the two comments, in order?
        choice:
          right: '`k + 1` and `0, k`'
          wrong:
            - text: '`k + 1` and `0, k - 1`'
              why: The end index is already left out, so stopping at `k - 1` loses the last character of `"@{L}"`.
            - text: '`k` and `0, k`'
              why: The start index is included, so the result would begin with the old dash.
            - text: '`k + 1` and `1, k`'
              why: Indexes start at 0, so beginning at 1 loses the first character of `"@{L}"`.
        run:
          java: |
            String s = "@{L}-@{R}";
            int k = s.indexOf("-");
            String[] option = {"k + 1\n0, k", "k + 1\n0, k - 1", "k\n0, k", "k + 1\n1, k"};
            int[][] at = {{k + 1, 0, k}, {k + 1, 0, k - 1}, {k, 0, k}, {k + 1, 1, k}};
            for (int v = 0; v < 4; v++)
              if ((s.substring(at[v][0]) + "-" + s.substring(at[v][1], at[v][2])).equals("@{R}-@{L}"))
                System.out.println(option[v]);
        steps:
          - title: Locate the dash in the example
            text: |
              In `"@{L}-@{R}"`, `k` is @{k}. The code supplies a new dash, so neither piece should include index `k`.
          - title: Take everything after it
            text: |
              A start index is included, so begin one place later. `s.substring(k + 1)` is `"@{R}"`.
          - title: Take everything before it
            text: |
              An end index is excluded, so `k` itself is the right place to stop. `s.substring(0, k)` is `"@{L}"`.
        takeaway: To cut around index k, end one piece at k and start the other just after it.
      - id: remove-a-missing-piece
        title: The text that follows a search
        skill: 6
        kind: chain
        variants:
          - {s: harbor, t: bar}
          - {s: mantis, t: tan}
        prompt: |
          This method is meant to return the part of `s` that follows the first occurrence of `t`.

          ```java
          public static String after(
              String s, String t) {
            int k = s.indexOf(t);
            k += t.length();
            return s.substring(k);
          }
          ```

          What is the result of `after("@{s}", "@{t}")`?
        choice:
          right: It returns `"@{s[3:6]}"`
          wrong:
            - text: It returns `"@{s[4:6]}"`
              why: That takes a failed search to give 0. It gives −1, so `k` ends as 2.
            - text: It returns `""`
              why: That might be a sensible result for a missing piece, but the method never checks for that case.
            - text: It throws an exception
              why: An index of −1 would throw, but the length of `t` is added before `substring` is called.
        run:
          java: |
            class T {
            prompt
            }
            System.out.println('"' + T.after("@{s}", "@{t}") + '"');
        steps:
          - title: Check whether the search succeeds
            text: |
              The letters of `"@{t}"` all occur in `"@{s}"`, but never together in that order. So `indexOf` returns `-1`.
          - title: Carry that value into the next line
            text: |
              The method treats it as a real position and adds the length, so `k` is $-1 + 3 = 2$.
          - title: See whether substring objects
            text: |
              Index 2 is valid, so the call returns `"@{s[3:6]}"`. The missing check causes a wrong result, not a crash.
        takeaway: Test the result of `indexOf` for −1 before doing arithmetic with it.
