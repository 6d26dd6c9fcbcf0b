skills:
  - Choose private data and public methods to model an object
  - Complete and trace constructors
  - Trace accessors and mutators that take primitive values or references
  - Follow static and instance variables across several objects
  - Resolve scope and shadowing, and use the keyword this
  - Weigh reliability, licensing and social effects in a program's design
lessons:
  - id: designing-and-constructing
    title: Designing and Constructing
    cards:
      - title: Private data, public behavior
        text: |
          Each object keeps its own **instance variables**. A `static` variable is shared by the whole class. Make data `private`, so that other classes can reach it only through `public` methods. This is **encapsulation**.

          An **accessor** returns information. A **mutator** changes the object and is often `void`. If the constructor and every mutator keep a value valid, no other class can make it invalid.

          A class in its own file normally begins with `public class`. Our short listings leave off that `public`.
      - title: A constructor sets the starting state
        text: |
          Instance variables begin with **default values**: `0`, `0.0`, `false` or `null`. The constructor's statements then run in order.

          ```java
          class Pet {
            private String name;
            private int age;
            public Pet(String n) {
              name = n;
            }
          }
          ```

          A new pet's `age` is 0. Writing a type before `name` would declare a temporary local variable and leave the instance variable `null`. Joined to a string, that appears as the word null.

          If a parameter is an object that can change, store a **copy** of it. Otherwise the caller can still alter your private data.
      - title: Programs affect people
        text: |
          A **reliable** program works as expected under the conditions in which it will really be used. So test a variety of conditions, especially boundaries, and not just more typical cases.

          Even correct code can have unintended effects. A route planner that saves drivers time may fill a quiet street with traffic.

          Code belongs to its author. An **open-source license** lets you reuse it on stated terms. Code that is merely visible online grants no such right, so you need permission before including it.
    problems:
      - id: members-of-a-locker
        title: The members of a locker class
        skill: 1
        prompt: |
          You are designing a well-encapsulated `Locker` class. Match each need to the way its declaration should begin.
        match:
          - left: Store one locker's code number
            right: '`private int`'
            why: Each object needs its own hidden copy.
          - left: Store how many lockers exist
            right: '`private static int`'
            why: That count belongs to the class, not to any one locker.
          - left: Let others ask if a guess is right
            right: '`public boolean`'
            why: Other classes call it, and it returns a yes-or-no answer.
          - left: Let others lock it, with no reply
            right: '`public void`'
            why: Other classes call it, and it changes the object without returning a value.
        steps:
          - title: Separate data from behavior
            text: |
              The code number and the count are stored, so they are `private` variables. Checking and locking are actions for other classes to request, so they are `public` methods.
          - title: Decide who owns each piece of data
            text: |
              Codes differ from locker to locker, which calls for an instance variable. There is only one count, so it is `static`.
          - title: Decide what each method gives back
            text: |
              Checking a guess returns a `boolean`, without revealing the code. Locking has nothing to report, so it is `void`.
        takeaway: What an object knows becomes private variables, and what others may ask of it becomes public methods.
      - id: code-without-a-license
        title: Reusing a class found online
        skill: 6
        prompt: |
          Mina wants to include a calendar class in an app that she will give away. She finds its source on the author's public website, with no license or statement about reuse. What should she do before distributing it in her app?
        choice:
          right: Get the author's permission to use it
          wrong:
            - text: Credit the author in a code comment
              why: Credit is courteous, and many licenses require it, but it does not replace permission.
            - text: Rename its variables and its methods
              why: A lightly altered copy is still derived from the author's work.
            - text: Nothing, since her app is free of charge
              why: Giving copies away is still distributing them. The author's rights do not depend on her price.
        steps:
          - title: Identify who controls the code
            text: |
              The author holds the rights to it from the moment it is written. Posting it lets people read it but does not give those rights up.
          - title: Look for a grant of permission
            text: |
              An open-source license would allow reuse in advance. There is none here, so nothing has been granted.
          - title: Close that gap
            text: |
              Mina must ask the author. If she gets no permission, she can write her own class or choose one whose license allows her use.
        takeaway: Code that is public to read is not open source unless a license says so.
      - id: tests-for-a-parking-meter
        title: Making a parking program more reliable
        skill: 6
        prompt: |
          A class computes a parking fee from the clock times at which a car enters and leaves. It has passed 500 tests, all of them stays of one to three hours on a weekday afternoon. It will be used in a garage that never closes.

          Which step is most likely to uncover a fault before drivers are overcharged?
        choice:
          right: Test very short stays and stays past midnight
          wrong:
            - text: Test 5000 more stays on weekday afternoons
              why: More cases of the same kind mostly repeat the paths through the code that already work.
            - text: Run the same 500 tests on a faster computer
              why: The same inputs lead to the same calculations, however quickly they run.
            - text: Confirm that the class compiles with no warnings
              why: The compiler checks the rules of Java. It cannot tell whether a fee is the right one.
        steps:
          - title: Compare the tests with real use
            text: |
              A garage that never closes will see stays of a few minutes, overnight stays and stays of several days. None of these has been tried.
          - title: Think about what could differ in those cases
            text: |
              A car that enters at 23:00 and leaves at 01:00 has an exit time below its entry time. A simple subtraction would pass all 500 tests and fail here.
          - title: Choose the step that adds new evidence
            text: |
              Only tests of new conditions, such as very short stays and stays past midnight, can expose that kind of assumption.
        takeaway: Reliability comes from the variety of the conditions tested more than from the number of tests.
      - id: constructor-line-order
        title: The amount due on a new bill
        skill: 2
        variants:
          - {p: 6, n: 4, f: 3}
          - {p: 8, n: 5, f: 2}
          - {p: 7, n: 3, f: 9}
        prompt: |
          What does `new Bill(@{p}, @{n}).due()` return?

          ```java
          class Bill {
            private int price;
            private int count;
            private int total;

            public Bill(int p, int n) {
              price = p;
              total = price * count + @{f};
              count = n;
            }
            public int due() {
              return total + count;
            }
          }
          ```
        number:
          answer: f + n
          slips:
            - value: p * n + f + n
              why: That uses @{n} for `count` in the product. It has not been assigned yet, and `total` is not recomputed later.
            - value: f
              why: That leaves `count` at 0 for good. The constructor's last line does set it before `due` is called.
        run:
          java: |
            prompt
            System.out.println(new Bill(@{p}, @{n}).due());
        steps:
          - title: Write down the state before the constructor's first line
            text: |
              All three instance variables start at the default value 0. Then `price` becomes @{p}.
          - title: Compute the total with the values so far
            text: |
              `count` is still 0, so `total` receives $@{p} \times 0 + @{f} = @{f}$.
          - title: Finish the constructor and make the call
            text: |
              Setting `count` to @{n} does not revisit `total`. So `due` returns $@{f} + @{n} = @{f + n}$.
        takeaway: An instance variable that is read before it is assigned quietly supplies its default value.
      - id: redeclared-in-constructor
        title: What a constructor leaves behind
        skill: 2
        variants:
          - {t: Ode, n: 90}
          - {t: Jig, n: 75}
        prompt: |
          What is the result of calling `info()` on `new Song("@{t}", @{n})`?

          ```java
          class Song {
            private String title;
            private int secs;

            public Song(String t, int s) {
              String title = t;
              secs = s;
              s = 0;
            }
            public String info() {
              return title + " " + secs;
            }
          }
          ```
        choice:
          right: It returns `"null @{n}"`
          wrong:
            - text: It returns `"@{t} @{n}"`
              why: The word `String` makes that line declare a new local variable, so the instance variable is never set.
            - text: It returns `"null 0"`
              why: The value of `s` was copied into `secs`. Changing `s` afterward does not affect the copy.
            - text: It throws a `NullPointerException`
              why: No method is called on `title`. Joining a `null` reference to a string just inserts the word null.
        run:
          java: |
            prompt
            System.out.println('"' + new Song("@{t}", @{n}).info() + '"');
        steps:
          - title: Tell declarations from assignments
            text: |
              `String title = t;` begins with a type, so it creates a local variable that vanishes when the constructor ends. The instance variable keeps its default, `null`.
          - title: Follow the number
            text: |
              `secs = s;` has no type in front, so it stores @{n} in the instance variable. `s = 0;` changes only the parameter.
          - title: Build the returned string
            text: |
              Concatenation writes a `null` reference as the word null, so the result is `"null @{n}"`.
        takeaway: Putting a type in front of a name inside a constructor declares a new variable and hides the real one.
      - id: mutator-that-breaks-a-promise
        title: Keeping a dimmer within its range
        skill: 1
        kind: chain
        variants:
          - {M: 100}
          - {M: 60}
        prompt: |
          A `Dimmer` must keep `level` from 0 to @{M}, inclusive, whatever calls other classes make. Its `set` method already ensures this.

          ```java
          class Dimmer {
            private int level;

            public void set(int n) {
              if (n >= 0 && n <= @{M}) {
                level = n;
              }
            }
            public void adjust() {
              /* body */
            }
          }
          ```

          Which body for `adjust` would **break** the guarantee?
        choice:
          right: '`if (level < @{M}) level += 2;`'
          wrong:
            - text: '`set(level * 2 + 1);`'
              why: The argument can be too large, but `set` then ignores it and the level stays valid.
            - text: '`level = @{M} - level;`'
              why: That mirrors the range onto itself, sending 0 to @{M} and @{M} to 0.
            - text: '`level = (level + @{M + 1}) / 2;`'
              why: The largest case is `@{2 * M + 1} / 2`, which integer division makes @{M}.
        run:
          java: |
            prompt
            String[] option = {"if (level < @{M}) level += 2;", "set(level * 2 + 1);", "level = @{M} - level;", "level = (level + @{M + 1}) / 2;"};
            for (int v = 0; v < 4; v++) for (int n = 0; n <= @{M}; n++) {
              Dimmer d = new Dimmer();
              d.set(n);
              if (v == 0 && d.level < @{M}) d.level += 2;
              if (v == 1) d.set(d.level * 2 + 1);
              if (v == 2) d.level = @{M} - d.level;
              if (v == 3) d.level = (d.level + @{M + 1}) / 2;
              if (d.level < 0 || d.level > @{M}) System.out.println(option[v]);
            }
        steps:
          - title: State what a safe mutator must do
            text: |
              `level` is private, so only these methods can change it. Through `set`, it may hold any value from 0 to @{M}, and `adjust` must keep each of those in range.
          - title: Try the ends of the range
            text: |
              Mirroring swaps 0 and @{M}. Halving `level + @{M + 1}` gives @{M / 2} to @{M}. A change made through `set` is checked there.
          - title: Try the last value that passes the guard
            text: |
              A level of @{M - 1} satisfies `level < @{M}`, and adding 2 makes it @{M + 1}. That guard tests the old value, not the new one.
        takeaway: Private data stays valid only if every mutator turns every valid state into another valid state.
      - id: constructor-keeps-a-copy
        title: Protecting an object given to a constructor
        skill: 2
        kind: chain
        prompt: |
          A `Time` is built with `new Time(h)`, where `h` is an `int`. It has the methods `getHour()` and `setHour(h)`. An `Alarm` must start with the hour of `t`, and must not be affected if the caller later changes `t`.

          ```java
          class Alarm {
            private Time at;

            public Alarm(Time t) {
              /* missing */
            }
          }
          ```

          Which statement completes the constructor?
        choice:
          right: '`at = new Time(t.getHour());`'
          wrong:
            - text: '`at = t;`'
              why: That copies only the reference. The caller still holds the same object, and `private` does not stop changes to it.
            - text: '`at.setHour(t.getHour());`'
              why: The variable `at` is still `null`, so this throws a `NullPointerException`.
            - text: '`Time at = new Time(t.getHour());`'
              why: That makes a copy but stores it in a new local variable, leaving the instance variable `null`.
        run:
          java: |
            class Time { int h; Time(int x) { h = x; } int getHour() { return h; } void setHour(int x) { h = x; } }
            class Alarm {
              Time at;
              Alarm(Time t, int v) {
                if (v == 0) { at = new Time(t.getHour()); }
                if (v == 1) { at = t; }
                if (v == 2) { at.setHour(t.getHour()); }
                if (v == 3) { Time at = new Time(t.getHour()); }
              }
            }
            String[] option = {"at = new Time(t.getHour());", "at = t;", "at.setHour(t.getHour());", "Time at = new Time(t.getHour());"};
            for (int v = 0; v < 4; v++)
              try {
                Time t = new Time(7);
                Alarm a = new Alarm(t, v);
                t.setHour(9);
                if (a.at.getHour() == 7) System.out.println(option[v]);
              } catch (NullPointerException e) {}
        steps:
          - title: Count the Time objects that are needed
            text: |
              The caller's time must be able to change while the alarm's stays put. That takes two objects, so the constructor must use `new`.
          - title: Give the new object the right state
            text: |
              `t.getHour()` supplies a plain `int`, so `new Time(t.getHour())` has the same hour and no link to `t`.
          - title: Store it where it will last
            text: |
              Assign it to `at` with no type in front, so that it goes into the instance variable.
        takeaway: To keep a mutable argument from being shared, build a new object from its values.
  - id: writing-methods
    title: Accessors, Mutators and Parameters
    cards:
      - title: State lasts between calls
        text: |
          Instance variables keep their values from one call to the next. A `return` ends the method at once, so any update must come before it.

          ```java
          public int climb(int k) {
            if (k < 0) {
              return 0;
            }
            floor += k;
            return floor;
          }
          ```

          If `floor` starts at 1, then `climb(2)` returns 3, and a second `climb(2)` returns 5. A method like this changes the object **every** time it is called, even inside a condition or a print statement.
      - title: Arguments are copied
        text: |
          A parameter starts as a **copy** of its argument. Assigning to the parameter never changes the caller's variable.

          For an object, the copy is a second reference to the same object. So calling a mutator through the parameter does change what the caller sees, until the parameter is pointed somewhere else.

          ```java
          public static void fix(Pen p) {
            p.refill();  // caller sees this
            p = null;    // but not this
          }
          ```

          A `String` has no mutators, so a method cannot change the caller's string.
      - title: Another object of the same class
        text: |
          `private` means private to the **class**, not to one object. A method may use the private variables of a parameter of its own type.

          ```java
          public boolean older(Pet other) {
            return age > other.age;
          }
          ```

          In the call `rex.older(tom)`, plain `age` belongs to `rex` and `other.age` belongs to `tom`. Nothing stops a caller from passing the very object that the method is called on. Then both names mean one variable.
    problems:
      - id: fare-card-calls
        title: Three payments from one card
        skill: 3
        variants:
          - {s: 20, a: 8, b: 15, c: 5}
          - {s: 30, a: 14, b: 18, c: 6}
          - {s: 25, a: 9, b: 20, c: 12}
        prompt: |
          A `Card` has the instance variable `funds` and this method.

          ```java
          public boolean pay(int cost) {
            if (cost > funds) {
              funds--;
              return false;
            }
            funds -= cost;
            return true;
          }
          ```

          A card starts with `funds` at @{s}. What is `funds` after the calls `pay(@{a})`, `pay(@{b})` and `pay(@{c})`, in that order?
        number:
          answer: s - a - 1 - c
          slips:
            - value: s - a - c
              why: That assumes that a call which returns false changes nothing. `funds--` runs before that return.
            - value: s - a - 1
              why: That stops at the refused payment. A `return` ends only that call, and the next one still runs.
        run:
          java: |
            class Card {
              int funds = @{s};
            prompt
            }
            Card c = new Card();
            c.pay(@{a}); c.pay(@{b}); c.pay(@{c});
            System.out.println(c.funds);
        steps:
          - title: Test the first cost against the starting funds
            text: |
              @{a} is affordable, so the `if` is skipped and `funds` becomes @{s - a}.
          - title: Test the next cost against what is left
            text: |
              @{b} is more than @{s - a}. The method takes off 1 and returns before `funds -= cost`, leaving @{s - a - 1}.
          - title: Make the last call from that state
            text: |
              @{c} is affordable, so `funds` ends as $@{s - a - 1} - @{c} = @{s - a - 1 - c}$.
        takeaway: An early return skips the rest of the method but keeps any changes already made.
      - id: cash-out-method
        title: Assembling a method that pays and resets
        skill: 3
        prompt: |
          A class has the instance variable `points`. Its method `cashOut(int bonus)` should return the points with the bonus included, and leave `points` at 0. Arrange the body.
        order:
          - text: '`points += bonus;`'
            why: The bonus must be included before the amount is saved.
          - text: '`int paid = points;`'
            why: The full amount must be copied while it still exists.
          - text: '`points = 0;`'
            why: With the amount saved, the instance variable can be cleared.
          - text: '`return paid;`'
            why: A return ends the method, so every change must already be made.
        steps:
          - title: Spot the conflict between the two jobs
            text: |
              The reset must happen before the method returns, yet it destroys the value to be returned. A local variable can hold that value across the reset.
          - title: Complete the amount before saving it
            text: |
              `paid` is a copy and will not follow later changes. So add the bonus, and only then copy `points`.
          - title: Check with numbers
            text: |
              With 40 points and a bonus of 5, `points` becomes 45 and `paid` copies it. Then `points` is cleared and 45 is returned.
        takeaway: To return a value that the method also erases, save it in a local variable first.
      - id: three-kinds-of-argument
        title: An object, a number and a string as arguments
        skill: 3
        variants:
          - {a: 5, n: 3}
          - {a: 10, n: 4}
        prompt: |
          `new Bin(k)` holds `k` items. Its method `add(k)` puts in `k` more, and `get()` returns the number held.

          ```java
          public static void load(Bin b,
                      int n, String s) {
            n *= 2;
            b.add(n);
            s += "!";
          }

          public static void test() {
            Bin b = new Bin(@{a});
            int n = @{n};
            String s = "ok";
            load(b, n, s);
            System.out.print(
              b.get() + " " + n + " " + s);
          }
          ```

          What does `test()` print?
        choice:
          right: '`@{a + 2 * n} @{n} ok`'
          wrong:
            - text: '`@{a + 2 * n} @{n} ok!`'
              why: A string is an object, but `+=` does not change it. It points the parameter at a new string.
            - text: '`@{a + 2 * n} @{2 * n} ok!`'
              why: That treats variables with the same name in two methods as one variable. The parameters are separate copies.
            - text: '`@{a} @{n} ok`'
              why: That passes a copy of the whole bin. Only the reference is copied, so `add` changes the caller's bin.
        run:
          java: |
            class Bin { int n; Bin(int k) { n = k; } void add(int k) { n += k; } int get() { return n; } }
            class T {
            prompt
            }
            T.test();
        steps:
          - title: Say what each parameter receives
            text: |
              `load` gets its own three variables. They hold a copy of the number and copies of the two references.
          - title: Sort its statements into assignments and calls
            text: |
              `n *= 2` and `s += "!"` assign to parameters, so `test` never sees them. `b.add(n)` acts on the one shared bin.
          - title: Find the value that the bin receives
            text: |
              Inside `load`, `n` is @{2 * n} by then, so the bin holds @{a + 2 * n}. Back in `test`, `n` is still @{n} and `s` is still `"ok"`.
        takeaway: A method can change an object that it is given, but never the caller's variables.
      - id: parameter-pointed-elsewhere
        title: A parameter that is given a new object
        skill: 3
        kind: chain
        variants:
          - {s: 4, a: 2, b: 10}
          - {s: 7, a: 5, b: 20}
        prompt: |
          `new Bin(k)` holds `k` items. Its method `add(k)` puts in `k` more, and `get()` returns the number held.

          ```java
          public static Bin grow(Bin b) {
            b.add(@{a});
            b = new Bin(b.get());
            b.add(@{b});
            return b;
          }

          public static void test() {
            Bin x = new Bin(@{s});
            Bin y = grow(x);
            grow(y);
            System.out.print(
                x.get() + " " + y.get());
          }
          ```

          What does `test()` print?
        choice:
          right: '`@{s + a} @{s + 2 * a + b}`'
          wrong:
            - text: '`@{s + a} @{s + a + b}`'
              why: That ignores `grow(y)` because its result is not stored. It still adds @{a} to the bin that it is given.
            - text: '`@{s} @{s + a + b}`'
              why: That treats each argument as a copy of the bin. Until `b` is reassigned, it refers to the caller's bin.
            - text: '`@{s + 2 * a + 2 * b} @{s + 2 * a + 2 * b}`'
              why: That sends every addition to one bin. Assigning a new bin to `b` does not redirect the caller's variable.
        run:
          java: |
            class Bin { int n; Bin(int k) { n = k; } void add(int k) { n += k; } int get() { return n; } }
            class T {
            prompt
            }
            T.test();
        steps:
          - title: Split the method at its assignment
            text: |
              Before `b = new Bin(...)`, the method works on the caller's bin and adds @{a}. After it, the method works on a new bin, adds @{b}, and returns that one.
          - title: Apply that to the first call
            text: |
              The bin of `x` goes from @{s} to @{s + a}. The new bin holds @{s + a + b}, and `y` refers to it.
          - title: Apply it to the call whose result is dropped
            text: |
              The bin of `y` gains @{a} and holds @{s + 2 * a + b}. The further @{b} go into a third bin, which nothing keeps.
        takeaway: Changes made before a parameter is reassigned reach the caller's object, and changes made afterward do not.
      - id: call-inside-a-condition
        title: A method called in a test and again after it
        skill: 3
        kind: chain
        variants:
          - {d: 3}
          - {d: 5}
          - {d: 7}
        prompt: |
          Consider this class.

          ```java
          class Dial {
            private int pos;

            public int turn() {
              pos += @{d};
              return pos;
            }
          }
          ```

          What does this code, in another class, print?

          ```java
          Dial d = new Dial();
          int sum = 0;
          for (int k = 0; k < 3; k++) {
            if (d.turn() % 2 == 0) {
              sum += d.turn();
            }
          }
          System.out.print(sum);
          ```
        choice:
          show: '`@{it}`'
          right: {value: 8 * d}
          wrong:
            - value: 2 * d
              why: That adds the value that was tested. The body calls `turn` again, which moves the dial on.
            - value: 3 * d
              why: That gets the first addition right but forgets that it also moved the dial. The last test sees @{4 * d}, not @{3 * d}.
            - value: '0'
              why: That turns the dial twice in every pass, so that each tested value is odd. When the test fails, the call in the body does not happen.
        run:
          java: prompt
        steps:
          - title: Notice what each call does to the object
            text: |
              `pos` starts at the default 0. Every call adds @{d}, whether it appears in the condition or in the body.
          - title: Trace the calls in the order they happen
            text: |
              The body runs only after an even value.

              | `k` | Tested | Added |
              |---|---|---|
              | 0 | @{d} | nothing |
              | 1 | @{2 * d} | @{3 * d} |
              | 2 | @{4 * d} | @{5 * d} |
          - title: Total the values that were added
            text: |
              Neither of them is a value that passed the test.
              $$@{3 * d} + @{5 * d} = @{8 * d}$$
        takeaway: Two calls to a method that changes its object are two separate events, so store the result if you need it twice.
      - id: pour-into-itself
        title: Moving water between tanks
        skill: 3
        kind: chain
        variants:
          - {x: 6, y: 8}
          - {x: 9, y: 14}
        let:
          A: x + y / 2
        prompt: |
          A `Tank` has the instance variable `level`, which its constructor sets, and this method.

          ```java
          public void draw(Tank from) {
            level += from.level / 2;
            from.level /= 2;
          }
          ```

          What are the levels of `a` and `b` after this code runs?

          ```java
          Tank a = new Tank(@{x});
          Tank b = new Tank(@{y});
          Tank c = a;
          a.draw(b);
          c.draw(a);
          ```
        choice:
          right: '@{floor(1.5 * A / 2)} and @{y / 2}'
          wrong:
            - text: '@{A / 2} and @{y / 2}'
              why: That treats `c` as a separate tank. It is the same object as `a`, so the first line of `draw` raises `a` too.
            - text: '@{A} and @{y / 2}'
              why: That assumes that drawing from itself leaves a tank unchanged. The code halves the level after raising it.
            - text: '@{1.5 * A} and @{y}'
              why: That treats `from` as a copy of the tank, so that halving it has no lasting effect. It refers to the original.
        run:
          java: |
            class Tank {
              int level;
              Tank(int n) { level = n; }
              void draw(Tank from) { level += from.level / 2; from.level /= 2; }
            }
            Tank a = new Tank(@{x}), b = new Tank(@{y}), c = a;
            a.draw(b);
            c.draw(a);
            System.out.println(a.level + " and " + b.level);
        steps:
          - title: Trace the call that has two different tanks
            text: |
              In `a.draw(b)`, `a` gains half of @{y} and reaches @{A}. Then `b` is halved to @{y / 2}.
          - title: Identify the objects in the other call
            text: |
              `c` and `a` refer to one tank. So in `c.draw(a)`, `level` and `from.level` are the same variable.
          - title: Run both lines on that one variable
            text: |
              It first rises to $@{A} + @{A / 2} = @{1.5 * A}$. The second line halves this new value with integer division, leaving @{floor(1.5 * A / 2)}.
        takeaway: When a parameter is the same object as the one being called, each line sees the changes made through the other name.
  - id: static-scope-this
    title: Static, Scope and This
    cards:
      - title: One copy for the whole class
        text: |
          A `static` variable, or **class variable**, exists once. Every object reads and changes that same copy, while each has its own instance variables. Adding `final` forbids changing a variable after it is set.

          ```java
          private static int made = 0;
          private int age = 0;
          ```

          If the constructor adds 1 to both and you build three objects, `made` is 3 and each `age` is 1.

          A static method runs without an object. It can use an instance variable or instance method only through a reference to some object.
      - title: The nearest declaration wins
        text: |
          A **local variable** exists from its declaration to the end of the enclosing braces. A parameter exists only in its own method or constructor, and a variable declared in a `for` header exists only in that loop. Using it elsewhere is a compile-time error.

          If a local variable or parameter has the same name as an instance variable, the plain name means the local one. This is called **shadowing**, and it compiles without complaint.
      - title: The keyword this
        text: |
          Inside a constructor or an instance method, `this` refers to the object being built or called. It reaches a shadowed instance variable.

          ```java
          public void setAge(int age) {
            this.age = age;
          }
          ```

          Writing `age = age;` would only copy the parameter onto itself.

          You can also pass `this` as an argument, as in `vet.treat(this)`. During that call, `this` means the vet, and the original object is known by the parameter's name. A static method has no `this`.
    problems:
      - id: shared-and-separate-totals
        title: Clicks on two counters
        skill: 4
        variants:
          - {p: 2, q: 5, r: 4}
          - {p: 6, q: 1, r: 3}
          - {p: 3, q: 8, r: 7}
        let:
          T: 2 * p + q + r
        prompt: |
          Consider this class.

          ```java
          class Tally {
            private static int all = 0;
            private int own = 0;

            public int add(int n) {
              own += n;
              all += own;
              return all;
            }
          }
          ```

          What does this code, in another class, print?

          ```java
          Tally a = new Tally();
          a.add(@{p});
          Tally b = new Tally();
          b.add(@{q});
          System.out.print(a.add(@{r}));
          ```
        number:
          answer: T
          slips:
            - value: 2 * p + r
              why: That gives each object its own `all`. It is static, so the call on `b` adds to it too.
            - value: p + q + r
              why: That adds `n` to `all`, or resets `all` when `b` is built. It is set to 0 only once, and each call adds `own`.
            - value: 3 * p + 2 * q + r
              why: That shares `own` between the objects. It is not static, so each has its own.
        run:
          java: prompt
        steps:
          - title: Count the variables that exist
            text: |
              There are three: an `own` for `a`, an `own` for `b`, and one shared `all`. Building `b` does not reset `all`.
          - title: Update the right two in each call
            text: |
              The object's `own` grows first, and its new value is added to `all`.

              | Call | `a.own` | `b.own` | `all` |
              |---|---|---|---|
              | `a.add(@{p})` | @{p} | none | @{p} |
              | `b.add(@{q})` | @{p} | @{q} | @{p + q} |
              | `a.add(@{r})` | @{p + r} | @{q} | @{T} |
          - title: Read the returned value
            text: |
              The last call returns the shared total, $@{p + q} + @{p + r} = @{T}$.
        takeaway: In a trace, give a static variable one column and an instance variable one column for each object.
      - id: parameter-hides-a-field
        title: One name for two variables
        skill: 5
        variants:
          - {s: 10, n: 3}
          - {s: 8, n: 5}
        prompt: |
          A `Font` has the instance variable `size`, which is currently @{s}, and this method.

          ```java
          public int grow(int size) {
            size += 2;
            this.size += size;
            size *= 2;
            return size;
          }
          ```

          What does `grow(@{n})` return, and what is the instance variable afterward?
        choice:
          right: Returns @{2 * (n + 2)}, and the variable is @{s + n + 2}
          wrong:
            - text: Returns @{2 * (s + n + 2)}, and the variable is @{2 * (s + n + 2)}
              why: That lets plain `size` mean the instance variable once `this.size` has been used. It means the parameter throughout.
            - text: Returns @{2 * (n + 2)}, and the variable is @{s + n}
              why: That adds the original argument. The parameter has already grown to @{n + 2} by then.
            - text: Returns @{2 * (n + 2)}, and the variable is @{s}
              why: Shadowing hides only the plain name. `this.size` still reaches the instance variable and changes it.
        run:
          java: |
            class Font {
              int size = @{s};
            prompt
            }
            Font f = new Font();
            System.out.println("Returns " + f.grow(@{n}) + ", and the variable is " + f.size);
        steps:
          - title: Decide which variable each name means
            text: |
              The parameter shadows the instance variable. Every plain `size` is the parameter, and only `this.size` belongs to the object.
          - title: Track the two separately
            text: |
              Just one line changes the object.

              | After | `size` | `this.size` |
              |---|---|---|
              | line 1 | @{n + 2} | @{s} |
              | line 2 | @{n + 2} | @{s + n + 2} |
              | line 3 | @{2 * (n + 2)} | @{s + n + 2} |
          - title: See which one is returned
            text: |
              `return size;` uses the plain name, so it returns @{2 * (n + 2)}, while the object keeps @{s + n + 2}.
        takeaway: Where a parameter shadows an instance variable, only `this` reaches the object's copy.
      - id: name-out-of-scope
        title: Which names a method can still use
        skill: 5
        prompt: |
          Consider this class.

          ```java
          class Stairs {
            private int steps;

            public Stairs(int n) {
              steps = n;
            }
            public int effort(int w) {
              int sum = 0;
              for (int k = 0; k < w; k++) {
                int part = k * steps;
                sum += part;
              }
              return /* value */;
            }
          }
          ```

          With which expression in place of the comment does it compile?
        choice:
          right: '`sum + w * this.steps`'
          wrong:
            - text: '`sum + part * steps`'
              why: The variable `part` is declared inside the loop's braces and does not exist after them.
            - text: '`sum + w * n`'
              why: The parameter `n` exists only in the constructor. Its value lives on under the name `steps`.
            - text: '`this.sum + w * this.steps`'
              why: The variable `sum` is local, so it is not part of the object and cannot follow `this`.
        run:
          java: |
            String code = """
            prompt
            """;
            for (String s : List.of("sum + w * this.steps", "sum + part * steps", "sum + w * n", "this.sum + w * this.steps")) {
              try (var w = new FileWriter("T.java")) { w.write(code.replace("/* value */", s)); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: Find the block in which each name is declared
            text: |
              `n` belongs to the constructor, and `k` and `part` belong to the loop. Neither block contains the return statement.
          - title: List the names that are still in scope
            text: |
              The parameter `w` and the local variable `sum` last until the method ends. The instance variable `steps` is available in every instance method.
          - title: Check each use of this
            text: |
              `this.` may be put before an instance variable even when nothing shadows it, but never before a local one. So `sum + w * this.steps` compiles.
        takeaway: A local name ends at the closing brace of the block that declares it.
      - id: body-of-a-static-method
        title: What a static method may use
        skill: 4
        kind: chain
        prompt: |
          Consider this class.

          ```java
          class Bus {
            private static final int CAP
                = 40;
            private static int trips;
            private int load;

            public int room() {
              return CAP - load;
            }
            public static void log(Bus b) {
              /* body */
            }
          }
          ```

          Which body for `log` compiles?
        choice:
          right: '`trips += b.load / CAP;`'
          wrong:
            - text: '`trips += this.load / CAP;`'
              why: A static method is not called on an object, so it has no `this`.
            - text: '`trips += room() / CAP;`'
              why: The method `room` needs a particular bus. From a static method it must be called as `b.room()`.
            - text: '`CAP += b.room() / trips;`'
              why: All three names are reachable, but `CAP` is `final` and cannot be changed.
        run:
          java: |
            String code = """
            prompt
            """;
            for (String s : List.of("trips += b.load / CAP;", "trips += this.load / CAP;", "trips += room() / CAP;", "CAP += b.room() / trips;")) {
              try (var w = new FileWriter("T.java")) { w.write(code.replace("/* body */", s)); }
              if (com.sun.tools.javac.Main.compile(new String[] {"T.java"}, new PrintWriter(new StringWriter())) == 0)
                System.out.println(s);
            }
        steps:
          - title: List what needs no object
            text: |
              `log` may use the static variables directly. It may change `trips`, but it may only read the `final` variable `CAP`.
          - title: Find a route to the instance members
            text: |
              `load` and `room` belong to a bus. There is no `this` here, so they must be reached through the parameter `b`.
          - title: Check that private is no obstacle
            text: |
              `log` is inside the class `Bus`, so it may read `b.load`. That makes `trips += b.load / CAP;` legal.
        takeaway: A static method can use instance members, even private ones, but only through a reference to an object.
      - id: record-shared-by-all
        title: A record that every player shares
        skill: 4
        kind: chain
        variants:
          - {x: 40, y: 70, z: 55}
          - {x: 25, y: 90, z: 60}
        prompt: |
          Consider this class.

          ```java
          class Jump {
            private static int best;
            private int cm;
            private int gap;

            public Jump(int n) {
              cm = n;
              if (n > best) { best = n; }
              gap = best - cm;
            }
            public String info() {
              return gap + " " + (best-cm);
            }
          }
          ```

          No `Jump` exists yet. What does this code, in another class, print?

          ```java
          Jump a = new Jump(@{z});
          Jump b = new Jump(@{x});
          a = new Jump(@{y});
          System.out.print(b.info());
          ```
        choice:
          right: '`@{z - x} @{y - x}`'
          wrong:
            - text: '`@{y - x} @{y - x}`'
              why: That updates `gap` when the record changes. It was computed once, when `b` was constructed.
            - text: '`@{z - x} @{z - x}`'
              why: That freezes `best` as it was when `b` was constructed. The method reads the shared variable as it is now.
            - text: '`0 0`'
              why: That gives each object its own `best`, equal to its own jump. A static variable is shared.
        run:
          java: prompt
        steps:
          - title: Find the shared value when b is built
            text: |
              The first constructor call raises `best` to @{z}. The jump of @{x} does not beat it, so `b` stores a `gap` of @{z - x}.
          - title: See what the last constructor call changes
            text: |
              It raises the shared `best` to @{y}. It sets only the new object's `cm` and `gap`, so those of `b` stay as they were.
          - title: Separate the stored value from the fresh one
            text: |
              `info` reports the stored `gap`, @{z - x}, and then works out $@{y} - @{x} = @{y - x}$ from the current record.
        takeaway: A value computed from a static variable is a snapshot, while the static variable itself keeps changing.
      - id: passing-this-along
        title: An object that passes itself
        skill: 5
        kind: chain
        variants:
          - {x: 20, y: 18}
          - {x: 16, y: 30}
        let:
          B: y - x / 4
          A: x - floor(B / 2)
        prompt: |
          A `Bot` has the instance variable `hp`, which its constructor sets, and these methods.

          ```java
          public void hit(Bot other) {
            other.hp -= hp / 4;
            other.reply(this);
          }
          public void reply(Bot other) {
            other.hp -= this.hp / 2;
          }
          ```

          The bots `a` and `b` start with `hp` at @{x} and @{y}. What are their values, in that order, after `a.hit(b)`?
        choice:
          right: '@{A} and @{B}'
          wrong:
            - text: '@{x - y / 2} and @{B}'
              why: That uses the starting `hp` of `b` in the reply. It has already been lowered to @{B}.
            - text: '@{x / 2} and @{B}'
              why: That keeps `this` as `a` inside `reply`. The method is called on `b`, so there `this` means `b`.
            - text: '@{x} and @{B - x / 2}'
              why: That keeps both roles from `hit`. In `reply` they are swapped, and `other` is `a`.
        run:
          java: |
            class Bot {
              int hp;
              Bot(int n) { hp = n; }
            prompt
            }
            Bot a = new Bot(@{x}), b = new Bot(@{y});
            a.hit(b);
            System.out.println(a.hp + " and " + b.hp);
        steps:
          - title: Name the two objects inside hit
            text: |
              Here `this` is `a` and `other` is `b`. So `b` loses `@{x} / 4` and drops to @{B}.
          - title: Name them again inside reply
            text: |
              `other.reply(this)` amounts to `b.reply(a)`. In that call, `this` is `b` and `other` is `a`.
          - title: Apply the reply with the current values
            text: |
              `a` loses `@{B} / 2`, which is `@{floor(B / 2)}`, and ends at @{A}.
        takeaway: In every call, `this` is the object before the dot, so its meaning can change from one call to the next.
