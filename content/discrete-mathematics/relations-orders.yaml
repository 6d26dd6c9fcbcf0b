skills:
  - Test the properties of a relation
  - Find equivalence classes
  - Compose relations with matrices
  - Build a transitive closure
  - Read extremes and bounds from a Hasse diagram
  - Order tasks to respect a partial order
lessons:
  - id: properties-and-classes
    title: Properties and Classes
    cards:
      - title: Four properties
        text: |
          A **relation** on a set is a collection of ordered pairs. It is **reflexive** if it holds every $(a, a)$, and **symmetric** if each pair comes with its reverse.

          It is **antisymmetric** if no two different elements are related both ways. It is **transitive** if $(a, b)$ and $(b, c)$ always bring $(a, c)$ with them.
      - title: Sorting into classes
        text: |
          An **equivalence relation** is reflexive, symmetric and transitive. It splits its set into **classes**, so that two elements are related exactly when they share a class.

          Having the same birth month is one. To count the classes of such a relation, find the feature that related elements share, and count its possible values.
    problems:
      - id: read-the-arrows
        title: Properties from a diagram
        skill: 1
        prompt: |
          An arrow from $x$ to $y$ means that $x$ is related to $y$. Which pair of properties does this relation on $\{a, b, c\}$ have?
        figures:
          - alt: Each of a, b and c has a loop. There is an arrow from a to b and an arrow from b to c.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]
                a -> a; b -> b; c -> c; a -> b; b -> c
              }
        choice:
          right: Reflexive and antisymmetric
          wrong:
            - text: Reflexive and transitive
              why: There is a route from $a$ to $c$, but no direct arrow.
            - text: Reflexive and symmetric
              why: The arrow from $a$ to $b$ has no reverse.
            - text: Antisymmetric and transitive
              why: Transitivity would need the pair $(a, c)$.
        steps:
          - title: Look for loops
            text: |
              All three elements have one, so the relation is reflexive.
          - title: Look for arrows that go both ways
            text: |
              No arrow between different elements has a reverse. So it is antisymmetric, and not symmetric.
          - title: Look for a two-step route with no shortcut
            text: |
              We can go from $a$ to $b$ to $c$, but not directly, so it is not transitive.
        takeaway: Loops show reflexivity, return arrows show symmetry, and shortcuts show transitivity.
      - id: which-property-fails
        title: Nearly equivalence relations
        skill: 1
        kind: chain
        prompt: |
          Each condition defines a relation on the integers. Match it to the one property, if any, that stops it from being an equivalence relation.
        match:
          - left: $|x - y| \le 1$
            right: Not transitive
            why: It relates 1 to 2 and 2 to 3, but not 1 to 3.
          - left: $xy > 0$
            right: Not reflexive
            why: Zero is not related to itself.
          - left: $x \le y$
            right: Not symmetric
            why: It relates 1 to 2, but not 2 to 1.
          - left: $x + y$ is even
            right: Nothing fails
            why: It says that the two numbers have the same parity.
        steps:
          - title: Put the same number in both places
            text: |
              Only $x \cdot x > 0$ can fail, and it does so at zero.
          - title: Swap the two numbers
            text: |
              Sums, products and distances are unchanged, but $x \le y$ is not.
          - title: Chain two related pairs
            text: |
              Two gaps of 1 can add up to 2, so closeness is not transitive. Having the same parity passes all three tests.
        takeaway: A single exception is enough to lose a property.
      - id: count-symmetric-relations
        title: Counting symmetric relations
        skill: 1
        kind: chain
        variants:
          - {n: 3}
          - {n: 4}
          - {n: 5}
        let:
          p: n * (n - 1) / 2
        prompt: |
          How many symmetric relations are there on a set with @{n} elements?
        number:
          answer: 2^(p + n)
          slips:
            - value: 2^p
              why: Each loop $(a, a)$ is a free choice too.
            - value: 2^(n^2)
              why: That counts all relations, but a pair and its reverse must go together.
        verify: answer == iterate(f(x, k) = x * 2^k, 1, n)
        steps:
          - title: Group the pairs that must be chosen together
            text: |
              For two different elements, either both directions are in or both are out. There are @{p} such decisions.
          - title: Add the pairs that symmetry leaves free
            text: |
              A loop is its own reverse, so each of the @{n} loops is one more decision.
          - title: Multiply the two-way choices
            text: |
              There are $2^@{p + n} = @{2^(p + n)}$ relations.
        takeaway: Count relations by counting the independent decisions that define one.
      - id: classes-of-squares
        title: Integers with congruent squares
        skill: 2
        variants:
          - {m: 7, seen: [0, 1, 2, 4]}
          - {m: 8, seen: [0, 1, 4]}
          - {m: 10, seen: [0, 1, 4, 5, 6, 9]}
        prompt: |
          Two integers are related when their squares leave the same remainder on division by @{m}. How many equivalence classes are there?
        number:
          answer: count(seen)
          slips:
            - value: m
              why: Not every remainder comes from a square.
        run:
          python: print(len({x * x % @{m} for x in range(-50, 50)}))
        steps:
          - title: Find the feature that labels a class
            text: |
              It is the remainder of the square, so count the remainders that occur.
          - title: Try enough integers to see them all
            text: |
              The pattern repeats every @{m}. The squares of 0 to @{m - 1} leave @{mod((0:(m - 1)).^2, m)}.
          - title: Drop the repeats
            text: |
              That leaves @{seen}, so there are @{count(seen)} classes.
        takeaway: When a relation compares a function's values, there is one class for each value taken.
      - id: pairs-from-classes
        title: The smallest equivalence relation
        skill: 2
        kind: chain
        variants:
          - {n: 7, pairs: '(1, 2), (3, 2), (4, 5)', big: [1, 2, 3], small: [4, 5]}
          - {n: 8, pairs: '(1, 4), (2, 6), (4, 5), (3, 5)', big: [1, 3, 4, 5], small: [2, 6]}
          - {n: 9, pairs: '(1, 6), (2, 4), (3, 6), (5, 2)', big: [1, 3, 6], small: [2, 4, 5]}
        let:
          a: count(big)
          b: count(small)
          c: n - a - b
        prompt: |
          $R$ is the smallest equivalence relation on $\{1, \dots, @{n}\}$ that contains @{pairs}. How many ordered pairs are in $R$?
        number:
          answer: a^2 + b^2 + c
          slips:
            - value: a^2 + b^2
              why: Elements that were never mentioned are still related to themselves.
        run:
          python: |
            R = {@{pairs}}
            R |= {(y, x) for x, y in R} | {(x, x) for x in range(1, @{n} + 1)}
            for _ in range(4): R |= {(x, z) for x, y in R for w, z in R if y == w}
            print(len(R))
        steps:
          - title: Merge the elements that are linked
            text: |
              Direction does not matter. The links form the classes $\{@{big}\}$ and $\{@{small}\}$.
          - title: Account for the rest
            text: |
              Each of the other @{c} elements is a class on its own.
          - title: Count the pairs inside each class
            text: |
              A class of size $k$ holds all $k^2$ ordered pairs.
              $$@{a}^2 + @{b}^2 + @{c} = @{a^2 + b^2 + c}$$
        takeaway: The size of an equivalence relation is the sum of the squares of its class sizes.
  - id: following-arrows
    title: Following Arrows
    cards:
      - title: One step, then another
        text: |
          The **matrix** of a relation has a 1 in row $x$, column $y$ when $x$ is related to $y$.

          Following $R$ and then $S$ links $x$ to $z$ if some middle element joins them. Its matrix is the **Boolean product** of $M_R$ and $M_S$: multiply as usual, then replace every positive entry by 1.
      - title: Every route gets a shortcut
        text: |
          The **transitive closure** is the smallest transitive relation that contains the given one. It holds $(x, y)$ whenever a route of one or more arrows leads from $x$ to $y$.

          Here the dashed arrow has to be added. An element gets a loop only if some route returns to it.
        figures:
          - alt: Solid arrows run from x to y and from y to z. A dashed arrow runs from x to z.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                x [pos="0,0!"]; y [pos="1,0.6!"]; z [pos="2,0!"]
                x -> y; y -> z; x -> z [style=dashed, color=orange]
              }
    problems:
      - id: boolean-product
        title: Composing two matrices
        skill: 3
        variants:
          - {R: [[0, 1, 0], [1, 0, 1], [0, 0, 1]], S: [[0, 0, 1], [1, 0, 0], [0, 1, 1]]}
          - {R: [[1, 1, 0], [0, 0, 1], [1, 0, 0]], S: [[0, 1, 0], [0, 1, 1], [1, 0, 0]]}
          - {R: [[0, 0, 1], [1, 0, 0], [0, 1, 1]], S: [[1, 1, 0], [0, 0, 1], [1, 0, 1]]}
        prompt: |
          Find the matrix of the relation "one step of $R$, then one step of $S$".
          $$M_R = @{mat(R)}$$
          $$M_S = @{mat(S)}$$
        choice:
          show: '$@{mat(it)}$'
          right: {value: sign(R * S)}
          wrong:
            - value: sign(S * R)
              why: That takes the step of $S$ first.
            - value: R .* S
              why: That keeps the pairs in both relations, which is their intersection.
            - value: sign(R + S)
              why: That allows one step of either relation, which is their union.
        verify: countOf(f(t) = answer[floor(t / 3) + 1, mod(t, 3) + 1] == max(flatten(row(R, floor(t / 3) + 1)) .* flatten(column(S, mod(t, 3) + 1))), 0, 8) == 9
        steps:
          - title: Put the matrices in the order of travel
            text: |
              Rows are starting points, so the first step, $M_R$, goes on the left.
          - title: Count the two-step routes
            text: |
              The ordinary product has one entry for each start and end.
              $$M_RM_S = @{mat(R * S)}$$
          - title: Record only whether a route exists
            text: |
              Two routes relate a pair no more than one does.
              $$@{mat(sign(R * S))}$$
        takeaway: Composing relations is matrix multiplication in which any positive count becomes 1.
      - id: exactly-two-steps
        title: Where two steps can lead
        skill: 3
        prompt: |
          A relation $R$ on $\{1, 2, 3, 4\}$ has this matrix. To which elements does $R \circ R$ relate 1?
          $$\begin{bmatrix} 0 & 1 & 1 & 0 \\ 0 & 0 & 0 & 1 \\ 1 & 0 & 0 & 0 \\ 0 & 0 & 1 & 0 \end{bmatrix}$$
        choice:
          right: 1 and 4
          wrong:
            - text: 2 and 3
              why: Those are reached in one step, not two.
            - text: 4 only
              why: The route through 3 returns to 1, and that counts.
            - text: All four
              why: The composition uses exactly two steps, not at most two.
        steps:
          - title: Take the first step
            text: |
              Row 1 has ones in columns 2 and 3, so those are the possible middle elements.
          - title: Take a second step from each
            text: |
              Row 2 leads only to 4, and row 3 leads only to 1.
          - title: Collect the destinations
            text: |
              The composition relates 1 to 1 and to 4.
        takeaway: A row of a composition combines the rows of all its middle elements.
      - id: closure-of-a-fork
        title: Completing a diagram
        skill: 4
        prompt: |
          Which pair is **not** in the transitive closure of this relation?
        figures:
          - alt: Arrows run from a to b, from b to c, from c back to b, from c to d, and from e to d.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                a [pos="0,0.8!"]; b [pos="0.6,0!"]; c [pos="1.7,0!"]; d [pos="2.8,0!"]; e [pos="2.2,0.8!"]
                a -> b; b -> c [dir=both]; c -> d; e -> d
              }
        choice:
          right: $(a, e)$
          wrong:
            - text: $(a, d)$
              why: The route through $b$ and $c$ gets there.
            - text: $(b, b)$
              why: Going to $c$ and back is a route from $b$ to itself.
            - text: $(e, d)$
              why: The closure keeps every original pair.
        steps:
          - title: Turn the question into one about routes
            text: |
              A pair is in the closure when you can travel from its first element to its second along the arrows.
          - title: Find routes where you can
            text: |
              They include $a, b, c, d$ and $b, c, b$, as well as the single arrow from $e$ to $d$.
          - title: Explain the one that is missing
            text: |
              No arrow enters $e$, so $(a, e)$ is never added.
        takeaway: A transitive closure records reachability, in the direction of the arrows only.
      - id: tail-and-cycle
        title: A path into a cycle
        skill: 4
        kind: chain
        variants:
          - {n: 5, k: 3}
          - {n: 6, k: 4}
          - {n: 7, k: 3}
        let:
          c: n - k + 1
          tail: sumOf(f(j) = n - j, 1, k - 1)
        prompt: |
          A relation on $\{1, \dots, @{n}\}$ holds $(j, j + 1)$ for each $j < @{n}$, and also $(@{n}, @{k})$. How many pairs are in its transitive closure?
        number:
          answer: c^2 + tail
          slips:
            - value: c^2 + tail - c
              why: Each element on the cycle can reach itself.
            - value: n^2
              why: Nothing leads back to the elements below @{k}.
        run:
          python: |
            R = {(j, j + 1) for j in range(1, @{n})} | {(@{n}, @{k})}
            for _ in range(4): R |= {(x, z) for x, y in R for w, z in R if y == w}
            print(len(R))
        steps:
          - title: Find the cycle
            text: |
              The elements @{k} to @{n} form one. Each reaches all @{c}, itself included, which gives @{c^2} pairs.
          - title: Handle the elements that lead into it
            text: |
              Each reaches exactly the larger elements. Starting from 1, the counts are @{n - (1:(k - 1))}.
          - title: Add up the pairs
            text: |
              There are $@{c^2} + @{tail} = @{c^2 + tail}$.
        takeaway: In a transitive closure, all the elements of a cycle are related to one another.
      - id: closure-of-jumps
        title: Jumps of two sizes
        skill: 4
        kind: chain
        variants:
          - {a: 3, b: 5, miss: [1, 2, 4, 7]}
          - {a: 3, b: 7, miss: [1, 2, 4, 5, 8, 11]}
          - {a: 4, b: 7, miss: [1, 2, 3, 5, 6, 9, 10, 13, 17]}
        let:
          top: max(miss)
        prompt: |
          On the integers, $x$ is related to $y$ when $y - x$ is @{a} or @{b}. What is the largest $n$ for which $(0, n)$ is **not** in the transitive closure?
        number:
          answer: top
          slips:
            - value: a * b
              why: That is reached by @{b} jumps of @{a}.
        run:
          python: print(max(set(range(60)) - {@{a} * j + @{b} * k for j in range(30) for k in range(30)}))
        steps:
          - title: Describe the routes from zero
            text: |
              Each is a run of jumps, so it ends at a sum of @{a}s and @{b}s.
          - title: List the small numbers that are missed
            text: |
              A number is reached if the one @{a} or @{b} below it is zero or reached. Working upward, the misses are @{miss}.
          - title: Show that there are no more
            text: |
              All of @{top + 1} to @{top + a} are reached, and jumps of @{a} from those cover everything beyond. The answer is @{top}.
        takeaway: The closure of a relation allows any number of steps, mixed in any way.
  - id: partial-orders
    title: Partial Orders
    cards:
      - title: Hasse diagrams
        text: |
          A **partial order** is reflexive, antisymmetric and transitive. Its **Hasse diagram** shows $x$ below $y$ by a path that only climbs.

          An element is **maximal** if nothing is above it. An **upper bound** of a set is at or above every member, and a **least** upper bound lies below all the other upper bounds. Here 6 is the least upper bound of 2 and 3.
        figures:
          - alt: A Hasse diagram with 1 at the bottom, 2 and 3 above it, and 6 above both.
            graph: |
              graph { ranksep=0.25; 6 -- 2; 6 -- 3; 2 -- 1; 3 -- 1 }
      - title: Lining tasks up
        text: |
          A **topological order** lists the elements so that each comes after everything that it depends on. To build one, keep taking an element whose prerequisites are all done.

          Socks come before shoes, but a hat can go on at any time. So those three items can be put on in three different orders.
    problems:
      - id: count-maximal
        title: Maximal elements under divisibility
        skill: 5
        variants:
          - {n: 12}
          - {n: 17}
          - {n: 25}
        prompt: |
          The set $\{1, 2, \dots, @{n}\}$ is ordered so that $a$ is below $b$ when $a$ divides $b$. How many maximal elements does its Hasse diagram have?
        number:
          answer: n - floor(n / 2)
          slips:
            - value: 1
              why: Maximal means that nothing is above it, not that it is above everything.
        run:
          python: print(sum(all(b % a for b in range(a + 1, @{n} + 1)) for a in range(1, @{n} + 1)))
        steps:
          - title: Say what maximal means in this order
            text: |
              The set holds no larger multiple of the number.
          - title: Test the nearest multiple
            text: |
              That is its double. It is in the set exactly when the number is at most @{floor(n / 2)}.
          - title: Count the others
            text: |
              They run from @{floor(n / 2) + 1} to @{n}, so there are @{n - floor(n / 2)}.
        takeaway: A partial order can have many maximal elements and no greatest one.
      - id: least-upper-bounds
        title: Bounds in a diagram
        skill: 5
        kind: chain
        prompt: |
          Match each set to its least upper bound in this Hasse diagram.
        figures:
          - alt: At the bottom, a is below b and c. Each of b and c is below both d and e. At the top, f is above d and e.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                a [pos="0.7,0!"]; b [pos="0,0.55!"]; c [pos="1.4,0.55!"]; d [pos="0,1.35!"]; e [pos="1.4,1.35!"]; f [pos="0.7,1.9!"]
                a -- b; a -- c; b -- d; b -- e; c -- d; c -- e; d -- f; e -- f
              }
        match:
          - left: $\{d, e\}$
            right: $f$
            why: It is their only upper bound.
          - left: $\{b, c\}$
            right: There is none
            why: Both $d$ and $e$ are upper bounds, and neither is below the other.
          - left: $\{a, c\}$
            right: $c$
            why: A member of the set can be its upper bound.
          - left: $\{b, c, d\}$
            right: $d$
            why: Its upper bounds are $d$ and $f$, and $d$ is the lower.
        steps:
          - title: Check whether one member is above the rest
            text: |
              If so, it is the least upper bound. That settles $\{a, c\}$ and $\{b, c, d\}$.
          - title: List the upper bounds of the other sets
            text: |
              For $\{d, e\}$ there is only $f$. For $\{b, c\}$ there are $d$, $e$ and $f$.
          - title: Look for one bound below all the others
            text: |
              Since $d$ and $e$ cannot be compared, $\{b, c\}$ has no least upper bound.
        takeaway: A set can have upper bounds without having a least one.
      - id: alphabetical-schedule
        title: Scheduling with a tie-break
        skill: 6
        prompt: |
          An arrow means that one task must finish before another starts. Do one task at a time, always picking the alphabetically first task that is ready. Put the tasks in order.
        figures:
          - alt: Arrows run from C to A, from C to E, from D to B and from A to B.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                C [pos="0,0.8!"]; A [pos="1.1,0.8!"]; B [pos="2.2,0.8!"]; E [pos="0.6,0!"]; D [pos="1.6,0!"]
                C -> A; C -> E; D -> B; A -> B
              }
        order:
          - text: Task C
            why: Only C and D are ready at the start.
          - text: Task A
            why: Finishing C frees A, which comes before D in the alphabet.
          - text: Task D
            why: B is still waiting for it.
          - text: Task B
            why: Both of its prerequisites are now done.
          - text: Task E
            why: It was ready early, but lost every tie-break.
        steps:
          - title: Find the tasks with no incoming arrow
            text: |
              They are C and D, and the tie-break picks C.
          - title: Update the ready list after each task
            text: |
              | Just done | Ready |
              |---|---|
              | C | A, D, E |
              | A | D, E |
              | D | B, E |
          - title: Finish the list
            text: |
              B beats E in the last tie, so the order is C, A, D, B, E.
        takeaway: Recheck which tasks are ready after every task that you finish.
      - id: count-schedules
        title: Interleaving two chains
        skill: 6
        kind: chain
        variants:
          - {m: 2, n: 3}
          - {m: 3, n: 4}
          - {m: 2, n: 5}
        prompt: |
          A project begins with a setup task and ends with a release task. Between them are a chain of @{m} design tasks and an independent chain of @{n} testing tasks. Each chain has a fixed order.

          In how many valid orders can one person do the tasks?
        number:
          answer: combinations(m + n, m)
          slips:
            - value: 2
              why: You may switch between the chains before finishing either.
            - value: factorial(m + n)
              why: That ignores the order within each chain.
        run:
          python: |
            w = lambda a, b: 1 if a * b == 0 else w(a - 1, b) + w(a, b - 1)
            print(w(@{m}, @{n}))
        steps:
          - title: Set aside the tasks that cannot move
            text: |
              Setup is first and release is last, which leaves @{m + n} slots.
          - title: Find the choice that fixes a schedule
            text: |
              Once you pick which @{m} slots are for design, each chain fills its slots in only one way.
          - title: Count those choices
            text: |
              Any set of slots is allowed.
              $$\binom{@{m + n}}{@{m}} = @{combinations(m + n, m)}$$
        takeaway: Two independent chains can be interleaved in a binomial number of ways.
      - id: task-window
        title: How far a task can move
        skill: 6
        kind: chain
        prompt: |
          The seven tasks are done one at a time, and each arrow points to a later task. Which positions can task D take?
        figures:
          - alt: Arrows run from A to B, B to D, D to F, F to G, A to C, C to E and E to G.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0.45!"]; B [pos="0.7,0.9!"]; D [pos="1.55,0.9!"]; F [pos="2.4,0.9!"]; G [pos="3.1,0.45!"]; C [pos="1,0!"]; E [pos="2.1,0!"]
                A -> B -> D -> F -> G; A -> C -> E -> G
              }
        choice:
          right: 3rd to 5th
          wrong:
            - text: 2nd to 6th
              why: That counts only its direct neighbors. A must also be earlier, and G later.
            - text: 3rd only
              why: C and E may be done before it.
            - text: 3rd to 6th
              why: Both F and G must come after it.
        steps:
          - title: Count everything that must come earlier
            text: |
              Following arrows backward finds B and A. So D is 3rd at the earliest.
          - title: Count everything that must come later
            text: |
              Following arrows forward finds F and G. So D is 5th at the latest.
          - title: Check that the whole range is possible
            text: |
              C and E are unrelated to D. Doing none, one or both of them before it puts D 3rd, 4th or 5th.
        takeaway: A task's freedom comes from the tasks that are neither above nor below it.
