skills:
  - Follow an object's attributes from construction through method calls
  - Tell shared class attributes from instance attributes
  - Connect special methods to the operators and functions that call them
  - Trace overriding and super in a subclass
  - Predict what iter and next give until an iterator runs out
  - Trace a generator as it yields and resumes
lessons:
  - id: objects-and-attributes
    title: Objects and Attributes
    cards:
      - title: A class makes objects
        text: |
          A **class** describes a kind of object. Calling it makes a new object, an **instance**, and runs `__init__` to set it up. The first parameter, `self`, is that object, and your arguments fill the rest.

          ```python
          class Dog:
              def __init__(self, age):
                  self.age = age

          rex = Dog(3)
          fido = Dog(8)
          print(rex.age)  # 3
          ```

          Assigning to `self.age` stores an **attribute** on the object, so each dog has its own age. As with lists, `pet = rex` makes no new object, only a second name for the same one.
      - title: Methods work on self
        text: |
          A function inside a class is a **method**. In a call such as `rex.grow(2)`, the object before the dot becomes `self`. Suppose that `Dog` also has this method:

          ```python
          def grow(self, years):
              older = self.age + years
              self.age = older
          ```

          Then `rex.grow(2)` takes `rex.age` from 3 to 5 and leaves `fido` alone. Only names that start with `self.` are stored on the object. A plain name such as `older` is a local variable, gone when the call ends.
      - title: Class attributes are shared
        text: |
          A name assigned directly in the class body is a **class attribute**, and there is only one of it. **Reading** `a.legs` looks on the instance first, and then on the class. **Assigning** to `a.legs` gives that instance its own attribute, which hides the shared one.

          ```python
          class Cat:
              legs = 4

          a = Cat()
          b = Cat()
          a.legs = 3
          print(a.legs, b.legs)  # 3 4
          ```

          To change the shared value, assign to `Cat.legs`. Calling `append` on a shared list is not an assignment, so every instance sees that change.
        figures:
          - alt: The class Cat holds legs = 4. Instance a holds its own legs = 3. Instance b holds nothing of its own. Both point to the class.
            graph: |
              digraph {
                rankdir=BT; node [shape=box]
                c [label="Cat\nlegs = 4", color=blue, style=filled]
                a [label="a\nlegs = 3"]; b [label="b\n(none of its own)"]
                a -> c [style=dashed]; b -> c [style=dashed]
              }
    problems:
      - id: two-tanks
        title: Two objects of one class
        skill: 1
        variants:
          - {p: 10, q: 30, j: 5, k: 8}
          - {p: 20, q: 6, j: 3, k: 7}
          - {p: 4, q: 15, j: 6, k: 2}
        prompt: |
          What level is printed for tank `a`?

          ```python
          class Tank:
              def __init__(self, level):
                  self.level = level

              def fill(self, n):
                  self.level += n

          a = Tank(@{p})
          b = Tank(@{q})
          a.fill(@{j})
          b.fill(@{k})
          a.fill(@{j})
          print(a.level)
          ```
        number:
          answer: p + 2 * j
          slips:
            - value: p + 2 * j + k
              why: That adds the @{k} too, but in `b.fill(@{k})`, `self` is the other tank.
            - value: q + 2 * j + k
              why: That uses one level for both tanks. `Tank(@{q})` makes a new object and does not reset the first.
            - value: p + j
              why: That starts each call from @{p}. An attribute keeps its value between calls, so both fills count.
        run:
          python: prompt
        steps:
          - title: Set up each object
            text: |
              Each call to `Tank` makes an object with its own `level`. So `a.level` is @{p} and `b.level` is @{q}.
          - title: Find self for each method call
            text: |
              It is the object before the dot, and only that tank changes.

              | Call | `a.level` | `b.level` |
              |---|---|---|
              | `a.fill(@{j})` | @{p + j} | @{q} |
              | `b.fill(@{k})` | @{p + j} | @{q + k} |
              | `a.fill(@{j})` | @{p + 2 * j} | @{q + k} |
          - title: Read the attribute that is asked for
            text: |
              Two of the three calls went to `a`.
              $$@{p} + @{j} + @{j} = @{p + 2 * j}$$
        takeaway: A method changes the object before the dot, and that object remembers the change.
      - id: missing-self
        title: Two methods that look alike
        skill: 1
        variants:
          - {h: 50, d: 20, k: 15}
          - {h: 80, d: 35, k: 10}
          - {h: 30, d: 12, k: 5}
        prompt: |
          How much health does the hero have at the end?

          ```python
          class Hero:
              def __init__(self):
                  self.hp = @{h}

              def hit(self, n):
                  self.hp = self.hp - n

              def heal(self, n):
                  hp = self.hp + n

          h = Hero()
          h.hit(@{d})
          h.heal(@{k})
          print(h.hp)
          ```
        number:
          answer: h - d
          slips:
            - value: h - d + k
              why: '`heal` does work out that number, but stores it in a local `hp`, not in `self.hp`.'
            - value: h
              why: That treats both changes as local. `hit` assigns to `self.hp`, which lasts after the call.
        run:
          python: prompt
        steps:
          - title: Compare the left sides of the two updates
            text: |
              `hit` assigns to `self.hp`, the object's attribute. `heal` assigns to plain `hp`, which is only a local variable.
          - title: Run the first method call
            text: |
              The hero starts with @{h}, and the hit is stored on the object.
              $$@{h} - @{d} = @{h - d}$$
          - title: Run the second method call
            text: |
              `heal` puts @{h - d + k} in its local `hp`, which vanishes when the call ends. `h.hp` is still `@{h - d}`.
        takeaway: Inside a method, an assignment reaches the object only if its target starts with `self.`.
      - id: changing-a-class-default
        title: Changing a shared price
        skill: 2
        variants:
          - {p: 5, q: 2, r: 8}
          - {p: 10, q: 7, r: 12}
          - {p: 4, q: 9, r: 6}
        prompt: |
          Which two prices are printed?

          ```python
          class Ticket:
              price = @{p}

          a = Ticket()
          b = Ticket()
          a.price = @{q}
          Ticket.price = @{r}
          print(a.price, b.price)
          ```
        choice:
          right: '`@{q} @{r}`'
          wrong:
            - text: '`@{r} @{r}`'
              why: That lets the class overwrite `a`. It has its own `price` now, and Python finds that one first.
            - text: '`@{q} @{p}`'
              why: That gives `b` a copy of the price when it is made. It has none, so it reads the class's current value.
            - text: '`@{q} @{q}`'
              why: That lets `a.price = @{q}` reach every ticket. It creates an attribute on `a` alone.
        run:
          python: prompt
        steps:
          - title: Find where each assignment stores its value
            text: |
              The part before the dot decides. `a.price = @{q}` puts a new attribute on `a`, and `Ticket.price = @{r}` replaces the @{p} on the class.
          - title: Look up the price of the first ticket
            text: |
              Python checks the instance first. `a` has its own `price`, `@{q}`, so the class is not consulted.
          - title: Look up the price of the second ticket
            text: |
              Nothing was ever stored on `b`, so Python goes on to the class and finds its present value, `@{r}`.
        takeaway: An instance follows its class's attribute until it is given one of its own.
      - id: paying-between-objects
        title: Objects passed to a method
        skill: 1
        kind: chain
        variants:
          - {p: 40, q: 10}
          - {p: 60, q: 14}
          - {p: 24, q: 8}
        let:
          b1: q + p / 2
        prompt: |
          There are three names here. What amount is printed?

          ```python
          class Purse:
              def __init__(self, cash):
                  self.cash = cash

              def share(self, other):
                  half = self.cash // 2
                  self.cash -= half
                  other.cash += half

          a = Purse(@{p})
          b = Purse(@{q})
          c = b
          a.share(b)
          c.share(a)
          print(a.cash)
          ```
        number:
          answer: p / 2 + b1 / 2
          slips:
            - value: p / 2 + q / 2
              why: That treats `c` as a copy that still holds @{q}. It is the same purse as `b`, which has grown to @{b1}.
            - value: p / 2
              why: That treats `other` as a copy in the second call. It is `a` itself, so the added cash stays.
        run:
          python: prompt
        steps:
          - title: Count the objects
            text: |
              `Purse` is called twice, so there are two. `c = b` only gives the second one another name.
          - title: Run the first call
            text: |
              `self` is `a` and `other` is `b`. Half of @{p} moves across, so `a` keeps @{p / 2} and the other purse has
              $$@{q} + @{p / 2} = @{b1}$$
          - title: Swap the roles for the second call
            text: |
              Now `self` is the purse with @{b1}, and `other` is `a`. This time `half` is @{b1 / 2}, which goes to `a`.
              $$@{p / 2} + @{b1 / 2} = @{p / 2 + b1 / 2}$$
        takeaway: Track objects rather than names, and work out afresh what `self` is for each call.
      - id: shared-list-attribute
        title: Two bags and their contents
        skill: 2
        kind: chain
        prompt: |
          Both attributes begin in the class body. What is printed for bag `b`?

          ```python
          class Bag:
              items = []
              count = 0

              def add(self, x):
                  self.items.append(x)
                  self.count += 1

          a = Bag()
          b = Bag()
          a.add("pen")
          a.add("key")
          b.add("map")
          print(len(b.items), b.count)
          ```
        choice:
          right: '`3 1`'
          wrong:
            - text: '`1 1`'
              why: That gives each bag its own list. Nothing assigns to `self.items`, so every `append` goes to the class's one list.
            - text: '`3 3`'
              why: That shares the count too. `self.count += 1` is an assignment, so it stores the result on the instance.
            - text: '`1 3`'
              why: That has it backward. Appending changes the shared list, while `+=` on a number makes a separate attribute.
            - text: '`3 0`'
              why: The class's `count` does stay 0, but `b.add` gave `b` a count of its own, which is found first.
        run:
          python: prompt
        steps:
          - title: Decide which lines of the method are assignments
            text: |
              `self.items.append(x)` only **reads** `self.items`. `self.count += 1` means `self.count = self.count + 1`, so it reads and then **assigns**.
          - title: Follow the list
            text: |
              Neither bag has its own `items`, so all three calls find the list on the class and add to it. Its length is 3.
          - title: Follow the count
            text: |
              The calls on `a` store 1 and then 2 on `a`, and the class keeps its 0. The call on `b` reads that 0 and stores 1 on `b`. The output is `3 1`.
        takeaway: A list made in the class body is shared by all instances, so create it in `__init__` if each needs its own.
      - id: serial-numbers
        title: Handing out serial numbers
        skill: 2
        kind: chain
        variants:
          - {s: 100, d: 10}
          - {s: 0, d: 1}
          - {s: 20, d: 5}
        prompt: |
          Three robots are built. What is printed for the second one?

          ```python
          class Robot:
              made = @{s}

              def __init__(self):
                  self.tag = Robot.made
                  Robot.made += @{d}

          a = Robot()
          b = Robot()
          c = Robot()
          print(b.tag, b.made)
          ```
        choice:
          right: '`@{s + d} @{s + 3 * d}`'
          wrong:
            - text: '`@{s + d} @{s + 2 * d}`'
              why: That freezes `made` when `b` is built. `b` has no `made` of its own, so it sees the change that `c` causes.
            - text: '`@{s + 2 * d} @{s + 3 * d}`'
              why: That raises the counter before taking the tag, but the tag is stored first.
            - text: '`@{s + 3 * d} @{s + 3 * d}`'
              why: That keeps `tag` linked to the counter. The assignment stored the number that the counter had then.
            - text: '`@{s} @{s + d}`'
              why: That reruns `made = @{s}` for each robot. The class body runs just once, and only `__init__` repeats.
        run:
          python: prompt
        steps:
          - title: Sort the two attributes by where they live
            text: |
              `self.tag` is stored on each robot. `Robot.made` is stored on the class, so all three constructions update the same counter.
          - title: Build the robots in turn
            text: |
              Each takes the counter's value as its tag, and then raises the counter.

              | Robot | Its `tag` | `made` afterward |
              |---|---|---|
              | `a` | @{s} | @{s + d} |
              | `b` | @{s + d} | @{s + 2 * d} |
              | `c` | @{s + 2 * d} | @{s + 3 * d} |
          - title: Look up both names at the time of the print
            text: |
              `b.tag` is found on `b` itself, and is `@{s + d}`. `b.made` is not, so Python reads the class's latest value, `@{s + 3 * d}`.
        takeaway: An instance attribute records a fact about one object, while a class attribute shows the same current value through all of them.
  - id: operators-and-inheritance
    title: Special Methods and Subclasses
    cards:
      - title: Operators call special methods
        text: |
          Methods with two underscores at each end are **special methods**. You rarely call them by name. Python calls them when your object meets an operator or a built-in function.

          | You write | Python calls |
          |---|---|
          | `a + b` | `a.__add__(b)` |
          | `a - b` | `a.__sub__(b)` |
          | `a == b` | `a.__eq__(b)` |
          | `a < b` | `a.__lt__(b)` |
          | `len(a)` | `a.__len__()` |
          | `a[i]` | `a.__getitem__(i)` |
          | `print(a)` | `a.__str__()` |

          `sorted` puts objects in order by comparing them with `<`.
      - title: The method gives the meaning
        text: |
          The object on the left of an operator becomes `self`, and the one on the right is the argument. Whatever the method returns is the result. Precedence and left-to-right order stay as they are for numbers.

          ```python
          class Box:
              def __init__(self, kg):
                  self.kg = kg

              def __add__(self, other):
                  kg = self.kg + other.kg
                  return Box(kg)

          big = Box(2) + Box(5)
          print(big.kg)  # 7
          ```

          Without an `__eq__` method, `==` asks only whether both sides are the very same object.
      - title: A subclass inherits and overrides
        text: |
          `class Owl(Bird)` makes a **subclass**, which **inherits** the methods of its parent. Defining a method with the same name **overrides** the parent's.

          ```python
          class Bird:
              def call(self):
                  return "tweet"

              def sing(self):
                  return self.call() * 2

          class Owl(Bird):
              def call(self):
                  return "hoo"

          print(Owl().sing())  # hoohoo
          ```

          Every search for a method or a class attribute starts at the object's **own class** and moves up. `sing` is found in `Bird`, but `self` is still an owl, so `self.call()` finds the version in `Owl`.
      - title: Super reaches the parent's version
        text: |
          An override replaces the parent's method completely, and that goes for `__init__` too. To use the parent's version as well, call it through `super()`. It runs on the same object, and then control comes back.

          ```python
          class Parrot(Bird):
              def call(self):
                  usual = super().call()
                  return usual + " hello"

          print(Parrot().call())
          # tweet hello
          ```

          An attribute exists only once some line has assigned it. Reading one that was never set raises an `AttributeError`.
    problems:
      - id: methods-for-a-playlist
        title: Methods that a playlist needs
        skill: 3
        kind: recall
        prompt: |
          `p` and `q` are objects of your own `Playlist` class. Match each line to the special method of `Playlist` that it calls.
        match:
          - left: '`print(p)`'
            right: '`__str__`'
            why: '`print` asks the playlist itself for a text version.'
          - left: '`len(p) < len(q)`'
            right: '`__len__`'
            why: Each playlist is only asked for its length, and `<` then compares two ints.
          - left: '`sorted([p, q])`'
            right: '`__lt__`'
            why: Sorting has to ask whether one playlist is less than the other.
          - left: '`print(p[0])`'
            right: '`__getitem__`'
            why: The brackets fetch a song, and it is the song that gets printed.
        run:
          python: |
            used = set()
            class Playlist:
                def __str__(self):
                    used.add("__str__")
                    return "mix"
                def __len__(self):
                    used.add("__len__")
                    return 1
                def __lt__(self, other):
                    used.add("__lt__")
                    return False
                def __getitem__(self, i):
                    used.add("__getitem__")
                    return "song"
            for code in ["print(p)", "len(p) < len(q)", "sorted([p, q])", "print(p[0])"]:
                used.clear()
                eval(code, {"p": Playlist(), "q": Playlist(), "print": str})
                print(*used)
        steps:
          - title: Find what is done directly to a playlist
            text: |
              In `print(p[0])`, the playlist meets only the brackets, which call `__getitem__`. In `print(p)`, it has to become text itself, which calls `__str__`.
          - title: Check what the visible comparison compares
            text: |
              `len(p)` and `len(q)` call `__len__` and give ints. The `<` between two ints needs nothing from `Playlist`.
          - title: Find the comparison that is hidden
            text: |
              `sorted` has no key here, so it compares the playlists themselves with `<`. That calls `__lt__`, short for "less than".
        takeaway: A special method is called only by the operation that acts on the object itself.
      - id: equal-points
        title: Comparing two points
        skill: 3
        prompt: |
          This class defines no special method except `__init__`. What is printed?

          ```python
          class Point:
              def __init__(self, x):
                  self.x = x

          a = Point(4)
          b = Point(4)
          c = a
          print(a == b, a == c, a.x == b.x)
          ```
        choice:
          right: '`False True True`'
          wrong:
            - text: '`True True True`'
              why: That compares the points by their attributes, which Python does only if an `__eq__` method says so.
            - text: '`False False True`'
              why: That treats `c` as a copy. It is the same object as `a`, so the two are equal.
            - text: '`False True False`'
              why: '`a.x` and `b.x` are plain ints, and ints are compared by value wherever they are stored.'
        run:
          python: prompt
        steps:
          - title: Look for the method behind the operator
            text: |
              `==` on two points would use `__eq__`. `Point` does not define it, so Python just asks whether they are one and the same object.
          - title: Work out which names share an object
            text: |
              `a` and `b` come from separate calls to `Point`, so `a == b` is `False`. `c` is another name for `a`, so `a == c` is `True`.
          - title: Check the types in the last comparison
            text: |
              `a.x == b.x` compares two ints, not two points. `4 == 4` is `True`.
        takeaway: Two objects of your own class are not equal just because their attributes match, unless you define `__eq__`.
      - id: inherited-method-calls-override
        title: An inherited method that calls another
        skill: 4
        variants:
          - {a: 2, b: 5, fee: 3, km: 4}
          - {a: 3, b: 4, fee: 5, km: 10}
          - {a: 1, b: 6, fee: 2, km: 3}
        prompt: |
          What fare is printed for the limo?

          ```python
          class Taxi:
              def rate(self):
                  return @{a}

              def fare(self, km):
                  cost = km * self.rate()
                  return cost + @{fee}

          class Limo(Taxi):
              def rate(self):
                  return @{b}

          print(Limo().fare(@{km}))
          ```
        number:
          answer: km * b + fee
          slips:
            - value: km * a + fee
              why: That uses the `rate` written next to `fare`. The search starts from the object's own class, which is `Limo`.
            - value: km * (a + b) + fee
              why: That combines both rates. An override replaces the parent's method unless it calls `super()`.
        run:
          python: prompt
        steps:
          - title: Search for the method that is called first
            text: |
              `Limo` has no `fare`, so Python moves up and runs the one in `Taxi`. `self` is still the limo.
          - title: Start a new search for the inner call
            text: |
              `self.rate()` begins again at the object's own class. `Limo` does have a `rate`, and it returns @{b}.
          - title: Finish the inherited method
            text: |
              The parent's formula runs with the subclass's rate.
              $$@{km} \times @{b} + @{fee} = @{km * b + fee}$$
        takeaway: A call on `self` finds the subclass's override, even when it is made from the parent's code.
      - id: forgotten-parent-setup
        title: A subclass with its own setup
        skill: 4
        kind: chain
        prompt: |
          Which line fills the blank so that the program prints `Rex 3`?

          ```python
          class Pet:
              def __init__(self, name):
                  self.tag = name

          class Dog(Pet):
              def __init__(self, name, age):
                  ____
                  self.age = age

          d = Dog("Rex", 3)
          print(d.tag, d.age)
          ```
        choice:
          right: '`super().__init__(name)`'
          wrong:
            - text: '`super().__init__(self, name)`'
              why: '`super()` supplies `self` for you, so this passes one argument too many and raises a `TypeError`.'
            - text: '`self.__init__(name, age)`'
              why: The search starts at `Dog`, so this method calls itself until there is a `RecursionError`.
            - text: '`Pet(name)`'
              why: That builds a separate pet and throws it away. The dog gets no `tag`.
            - text: No line is needed there
              why: Overriding `__init__` means that the parent's does not run by itself, so `d.tag` would be an `AttributeError`.
        run:
          python: |
            source = """
            prompt
            """
            for code in ["super().__init__(name)", "super().__init__(self, name)", "self.__init__(name, age)", "Pet(name)", "pass"]:
                shown = []
                try:
                    exec(source.replace(" ____\n", " " + code + "\n"), {"print": lambda *v: shown.append(v)})
                except (TypeError, AttributeError, RecursionError):
                    continue
                if shown == [("Rex", 3)]:
                    print(code)
        steps:
          - title: Find the line that creates each attribute
            text: |
              `age` is set in `Dog`, but `tag` is set only in the `__init__` of `Pet`.
          - title: See which setup runs by itself
            text: |
              `Dog("Rex", 3)` finds `__init__` in `Dog` and looks no further. The parent's version runs only if the blank calls it on this same object.
          - title: Give the parent's method its arguments
            text: |
              `super()` reaches that version and fills in `self`. Only `name` is left to pass, so the line is `super().__init__(name)`.
        takeaway: A subclass that defines `__init__` has to call `super().__init__(...)` to get its parent's attributes set up.
      - id: chained-custom-operator
        title: A plus sign with a new meaning
        skill: 3
        kind: chain
        variants:
          - {p: 20, q: 60, r: 100}
          - {p: 80, q: 40, r: 12}
          - {p: 10, q: 30, r: 86}
        let:
          m: (p + q) / 2
        prompt: |
          Adding two of these paints blends their shades. What shade is printed?

          ```python
          class Paint:
              def __init__(self, n):
                  self.n = n

              def __add__(self, other):
                  both = self.n + other.n
                  return Paint(both // 2)

          a = Paint(@{p})
          b = Paint(@{q})
          c = Paint(@{r})
          mix = a + b + c
          print(mix.n)
          ```
        number:
          answer: (m + r) / 2
          slips:
            - value: (p + q + r) / 3
              why: That blends all three at once. `__add__` takes two paints at a time, so it runs twice.
            - value: (p + (q + r) / 2) / 2
              why: That blends `b` and `c` first. `+` runs from left to right, whatever its method does.
            - value: p + q + r
              why: That is ordinary addition. Between two paints, `+` does whatever `__add__` says.
        run:
          python: prompt
        steps:
          - title: Group the two plus signs
            text: |
              They run from left to right, so Python reads `(a + b) + c`. Each one is a separate call to `__add__`.
          - title: Run the first call
            text: |
              `self` is `a` and `other` is `b`. The result is a new `Paint` whose `n` is
              $$\frac{@{p} + @{q}}{2} = @{m}$$
          - title: Use that result as the next left side
            text: |
              Now `self` is the new paint and `other` is `c`, so `c` makes up half of the final blend.
              $$\frac{@{m} + @{r}}{2} = @{(m + r) / 2}$$
        takeaway: Each operator is one call to its special method, and the object that it returns feeds the next.
      - id: three-levels-of-super
        title: A price through three classes
        skill: 4
        kind: chain
        variants:
          - {a: 10, b: 30, w: 4, k: 2}
          - {a: 5, b: 8, w: 2, k: 3}
          - {a: 20, b: 12, w: 3, k: 4}
        prompt: |
          Each class builds on the one above it. What cost is printed?

          ```python
          class Item:
              base = @{a}
              def cost(self):
                  return self.base

          class Gift(Item):
              def cost(self):
                  return super().cost() + @{w}

          class Pack(Gift):
              base = @{b}
              def cost(self):
                  return super().cost() * @{k}

          print(Pack().cost())
          ```
        number:
          answer: (b + w) * k
          slips:
            - value: (a + w) * k
              why: That reads `base` from `Item`. `super()` changes whose method runs, but `self` is still a `Pack`.
            - value: b * k
              why: That jumps straight to `Item`. The parent of `Pack` is `Gift`, which adds @{w}.
            - value: b * k + w
              why: That multiplies first. `Pack` starts first but finishes last, since it waits for its parent's result.
        run:
          python: prompt
        steps:
          - title: Follow the calls up through the parents
            text: |
              `cost` in `Pack` waits for `cost` in `Gift`, which waits for `cost` in `Item`. All three run on the same object.
          - title: Look up the attribute at the top
            text: |
              `self.base` is searched for from the object's own class, whichever method is asking. `Pack` has a `base`, so `Item`'s method returns @{b}, not @{a}.
          - title: Bring the result back down
            text: |
              `Gift` finishes next and adds @{w}. `Pack` finishes last and multiplies.
              $$(@{b} + @{w}) \times @{k} = @{(b + w) * k}$$
        takeaway: '`super()` moves up one class to find a method, but `self` remains the original object.'
  - id: iterators-and-generators
    title: Iterators and Generators
    cards:
      - title: An iterator is a bookmark
        text: |
          `iter(x)` makes an **iterator**, a bookmark at the start of a list, string or range. Each `next` returns one item and moves the bookmark on. The list itself is not changed, and each call to `iter` on it makes a separate bookmark.

          ```python
          it = iter([7, 8])
          print(next(it))     # 7
          print(next(it))     # 8
          print(next(it, 0))  # 0
          ```

          With nothing left, the iterator is **exhausted** for good. `next` then returns its second argument, or raises `StopIteration` if you gave none.
      - title: Loops use iterators up
        text: |
          A `for` loop calls `next` before each pass, and ends quietly when the items run out. `list` and `sum` do the same. Given an iterator, they all continue from its bookmark.

          ```python
          it = iter("abc")
          next(it)
          print(list(it))  # ['b', 'c']
          print(list(it))  # []
          ```

          You can loop over a list again and again, because each loop gets a fresh iterator. An iterator itself goes through its items only once.
      - title: A generator pauses at yield
        text: |
          A function that contains `yield` is a **generator function**. Calling it runs **none** of its body, and returns a new iterator. Each `next` runs the body as far as a `yield`, hands out that value, and pauses there with all its variables kept.

          ```python
          def halves(n):
              while n > 1:
                  yield n
                  n = n // 2

          g = halves(8)
          print(next(g))  # 8
          print(list(g))  # [4, 2]
          ```

          The next request resumes just after the `yield`. When the body ends, the generator is exhausted.
    problems:
      - id: two-bookmarks
        title: Three names and their places
        skill: 5
        variants:
          - {xs: [10, 20, 30, 40]}
          - {xs: [7, 3, 9, 5]}
          - {xs: [4, 8, 15, 16]}
        prompt: |
          Which number does the last line print?

          ```python
          data = @{xs}
          a = iter(data)
          b = iter(data)
          c = a
          next(a)
          next(b)
          next(c)
          print(next(a))
          ```
        number:
          answer: xs[3]
          slips:
            - value: xs[4]
              why: That lets `next(b)` move `a` as well. `b` came from its own call to `iter`, so it keeps its own place.
            - value: xs[2]
              why: That treats `c` as a separate iterator. `c = a` is only another name, so `next(c)` moves `a`.
            - value: xs[1]
              why: That ignores the calls whose results are not used. Each `next` moves the iterator on regardless.
        run:
          python: prompt
        steps:
          - title: Count the iterators
            text: |
              `iter` is called twice, so there are two bookmarks. One has the names `a` and `c`, and the other is `b`.
          - title: Move the right bookmark for each call
            text: |
              An item is used up even when nothing stores it.

              | Call | Bookmark | Returns |
              |---|---|---|
              | `next(a)` | shared | @{xs[1]} |
              | `next(b)` | its own | @{xs[1]} |
              | `next(c)` | shared | @{xs[2]} |
          - title: Take one more from the shared bookmark
            text: |
              It has passed two items, so the last call returns the third, `@{xs[3]}`.
        takeaway: Each call to `iter` on a list starts a separate bookmark, but assigning an iterator to another name does not.
      - id: generator-sequence
        title: The values from a generator
        skill: 6
        variants:
          - {n: 3, top: 20}
          - {n: 5, top: 40}
          - {n: 2, top: 12}
        prompt: |
          Which list is printed?

          ```python
          def doubles(n):
              while n < @{top}:
                  n *= 2
                  yield n

          print(list(doubles(@{n})))
          ```
        choice:
          right: '`@{[2 * n, 4 * n, 8 * n]}`'
          wrong:
            - text: '`@{[n, 2 * n, 4 * n]}`'
              why: Those are the values that pass the test. Each is doubled before the `yield` is reached.
            - text: '`@{[2 * n, 4 * n]}`'
              why: That holds back @{8 * n} for failing the test, but it is yielded before the test is made again.
            - text: '`[@{2 * n}]`'
              why: That treats `yield` as `return`. It only pauses the function, and `list` keeps asking for more.
        run:
          python: prompt
        steps:
          - title: Run the body as far as its first pause
            text: |
              `@{n} < @{top}` passes, and `n` is doubled **before** the `yield`. So the first value is @{2 * n}.
          - title: Resume for each further request
            text: |
              The generator remembers `n` and goes back to the test. @{2 * n} passes and leads to @{4 * n}. Then @{4 * n} passes and leads to @{8 * n}.
          - title: Find where the body ends
            text: |
              `@{8 * n} < @{top}` fails, so the function finishes and `list` stops collecting. It holds `@{[2 * n, 4 * n, 8 * n]}`.
        takeaway: A generator hands out the value that it has at each `yield`, and then resumes from that very spot.
      - id: after-the-last-item
        title: Asking again after a sum
        skill: 5
        kind: chain
        variants:
          - call: sum(it)
            key: zero
            last: '`sum` ends quietly when there is nothing to take, and the sum of no items is `0`.'
          - call: next(it)
            key: stop
            last: '`next` has no item to return and was given no default, so it raises `StopIteration`.'
          - call: next(it, 5)
            key: default
            last: '`next` has no item to return, so it gives back its default, `5`.'
        prompt: |
          What do the two `print` lines produce?

          ```python
          it = iter([2, 3, 4])
          next(it)
          print(sum(it))
          print(@{call})
          ```
        choice:
          pick: key
          options:
            - id: zero
              text: '`7` then `0`'
              why: An empty sum is 0, but the last line uses `next`, which never makes up a 0.
            - id: stop
              text: '`7` then `StopIteration`'
              why: Only a `next` with no default lets that exception out. `@{call}` copes with an exhausted iterator.
            - id: default
              text: '`7` then `5`'
              why: An iterator does not count on past the end of its list, and this call offers no default of 5.
            - id: again
              text: '`7` then `@{key == "zero" ? 9 : 2}`'
              why: That goes back to the start of the list. An exhausted iterator never starts over.
            - id: whole
              text: '`9` then `@{key == "zero" ? 9 : 3}`'
              why: That has `sum` read the whole list without touching the bookmark. It starts after the 2, and uses up what it adds.
        run:
          python: prompt
        steps:
          - title: Find the bookmark before the first print
            text: |
              The bare `next(it)` takes the 2 and drops it, which leaves 3 and 4.
          - title: See what the sum does to the iterator
            text: |
              `sum` keeps calling `next` until nothing is left. It prints $3 + 4 = 7$, and the iterator is now exhausted.
          - title: Make the last request
            text: |
              @{last}
        takeaway: An exhausted iterator stays empty, and only a `next` with no default treats that as an error.
      - id: lazy-messages
        title: When a generator's lines run
        skill: 6
        kind: chain
        prompt: |
          Put the five words in the order in which they are printed.

          ```python
          def chef():
              print("chop")
              yield "soup"
              print("bake")
              yield "pie"

          g = chef()
          print("sit")
          dish = next(g)
          print(next(g))
          print(dish)
          ```
        order:
          - text: '`sit`'
            why: Calling `chef()` only creates the generator, so the main program prints before it does.
          - text: '`chop`'
            why: The first `next` starts the body and runs it up to the first `yield`.
          - text: '`bake`'
            why: '`"soup"` was stored, not shown, and the second `next` resumes just after that `yield`.'
          - text: '`pie`'
            why: It is the value of the second `next`, which is printed as soon as it arrives.
          - text: '`soup`'
            why: It has been waiting in `dish` until the last line.
        run:
          python: prompt
        steps:
          - title: Decide what the call to the function does
            text: |
              `chef` contains `yield`, so `chef()` runs none of its body. The first output is the main program's `sit`.
          - title: Run the first request
            text: |
              `next(g)` starts the body, which prints `chop` and pauses at `yield "soup"`. That value goes into `dish` without being shown.
          - title: Run the second request
            text: |
              The body resumes, prints `bake`, and yields `"pie"`, which the surrounding `print` shows. Only then does the last line print `soup`.
        takeaway: A generator does no work until a value is requested, and then only enough to reach the next `yield`.
      - id: next-inside-a-loop
        title: Calling next inside a for loop
        skill: 5
        kind: chain
        variants:
          - {xs: [2, 5, 3, 4, 6], k: 10}
          - {xs: [4, 2, 5, 3, 7], k: 2}
          - {xs: [3, 6, 1, 8, 5], k: 4}
        let:
          t: xs[1] * xs[2] + xs[3] * xs[4]
        prompt: |
          The loop and its body use the same iterator. What total is printed?

          ```python
          it = iter(@{xs})
          total = 0
          for a in it:
              b = next(it, @{k})
              total += a * b
          print(total)
          ```
        number:
          answer: t + xs[5] * k
          slips:
            - value: t
              why: That drops the @{xs[5]} for having no partner. The loop still takes it, and `next` supplies the default @{k}.
            - value: t + xs[2] * xs[3] + xs[4] * xs[5] + xs[5] * k
              why: That lets `next` peek without moving on. An item that the body takes is gone, so the loop never sees it.
        run:
          python: prompt
        steps:
          - title: Count the items that one pass uses
            text: |
              The `for` line takes one item for `a`, and `next` takes the one after it for `b`. Both move the same bookmark, so the list is used up in pairs.
          - title: Trace the passes
            text: |
              The third pass takes the last item for `a`. The iterator is then empty, so `b` gets the default.

              | `a` | `b` | `a * b` |
              |---|---|---|
              | @{xs[1]} | @{xs[2]} | @{xs[1] * xs[2]} |
              | @{xs[3]} | @{xs[4]} | @{xs[3] * xs[4]} |
              | @{xs[5]} | @{k} | @{xs[5] * k} |
          - title: Add the products
            text: |
              The `for` line finds nothing more, so the loop ends after three passes.
              $$@{xs[1] * xs[2]} + @{xs[3] * xs[4]} + @{xs[5] * k} = @{t + xs[5] * k}$$
        takeaway: A `for` loop and `next` share an iterator's place, so whatever one takes, the other misses.
      - id: resuming-after-break
        title: A generator after a break
        skill: 6
        kind: chain
        variants:
          - {d: 3, top: 10}
          - {d: 5, top: 17}
          - {d: 4, top: 12}
        prompt: |
          This generator never ends by itself. What number is printed?

          ```python
          def steps():
              n = 0
              while True:
                  n += @{d}
                  yield n

          g = steps()
          for x in g:
              if x > @{top}:
                  break
          print(next(g) + next(steps()))
          ```
        number:
          answer: 6 * d
          slips:
            - value: 5 * d
              why: That has `next(g)` give @{4 * d}. Since @{3 * d} is not over @{top}, the loop has already taken @{4 * d} to test it, and `break` does not put it back.
            - value: 11 * d
              why: That takes both values from `g`. The call `steps()` makes a new generator, which starts from the top.
            - value: 2 * d
              why: That restarts `g` after the loop. `break` leaves it paused, with its `n` intact.
        run:
          python: prompt
        steps:
          - title: List the values that the loop takes
            text: |
              @{d}, @{2 * d} and @{3 * d} are not over @{top}. The loop then takes @{4 * d} and breaks, which leaves `g` paused with `n` at @{4 * d}.
          - title: Resume the generator that was paused
            text: |
              `next(g)` continues from that `yield` and goes around the `while` loop once more.
              $$@{4 * d} + @{d} = @{5 * d}$$
          - title: Start the generator that is new
            text: |
              `steps()` makes a second generator with its own `n`, so its first value is @{d}.
              $$@{5 * d} + @{d} = @{6 * d}$$
        takeaway: A generator keeps its place after a `break`, while each new call to its function starts from the beginning.
