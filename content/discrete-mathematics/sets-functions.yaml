skills:
  - Combine sets with the set operations
  - Count power sets and products
  - Tell injections, surjections and bijections apart
  - Find images and preimages of compositions
  - Work with floors and ceilings
  - Decide whether a set is countable
lessons:
  - id: building-sets
    title: Building Sets
    cards:
      - title: Four operations
        text: |
          The **union** $A \cup B$ holds whatever is in either set, and the **intersection** $A \cap B$ holds what is in both.

          The **difference** $A - B$ keeps the members of $A$ that are not in $B$, so $\{1, 2\} - \{2, 3\}$ is $\{1\}$. The **complement** $\overline{A}$ is everything in the universe that lies outside $A$.
      - title: Sets of pairs and sets of sets
        text: |
          The **product** $A \times B$ is the set of ordered pairs with a first entry from $A$ and a second from $B$. It has $|A| \cdot |B|$ members.

          The **power set** $\mathcal{P}(A)$ is the set of all subsets of $A$, including the empty set. Each element is either in or out, so there are $2^{|A|}$ subsets.
    problems:
      - id: four-operations
        title: Operations on two small sets
        skill: 1
        prompt: |
          The universe is $\{1, 2, \dots, 8\}$, with $A = \{1, 2, 3, 4\}$ and $B = \{2, 4, 6, 8\}$. Match each expression to its set.
        match:
          - left: $A - B$
            right: $\{1, 3\}$
            why: Removing the even numbers from $A$ leaves these.
          - left: $\overline{A} \cap B$
            right: $\{6, 8\}$
            why: These are in $B$ but outside $A$.
          - left: $\overline{A \cup B}$
            right: $\{5, 7\}$
            why: These are in neither set.
          - left: $A - \overline{B}$
            right: $\{2, 4\}$
            why: Removing what is outside $B$ leaves the intersection.
        steps:
          - title: Sort the universe into four regions
            text: |
              In both sets are 2 and 4. In $A$ alone are 1 and 3, in $B$ alone are 6 and 8, and in neither are 5 and 7.
          - title: Read each expression as a condition
            text: |
              $A - B$ means in $A$ alone, and $\overline{A} \cap B$ means in $B$ alone. The complement of the union means in neither.
          - title: Untangle the double negative
            text: |
              $A - \overline{B}$ means in $A$ and not outside $B$, which is the region in both.
        takeaway: Any expression in two sets picks out some of the same four regions.
      - id: exactly-one-set
        title: In one set but not the other
        skill: 1
        variants:
          - {a: 18, b: 25, u: 36}
          - {a: 30, b: 22, u: 40}
          - {a: 14, b: 27, u: 35}
        let:
          both: a + b - u
        prompt: |
          Given that $|A| = @{a}$, $|B| = @{b}$ and $|A \cup B| = @{u}$, how many elements are in $(A - B) \cup (B - A)$?
        number:
          answer: u - both
          slips:
            - value: both
              why: That is the intersection, which is the part left out.
        run:
          python: |
            A = set(range(@{a})); B = set(range(@{u} - @{b}, @{u}))
            print(len((A - B) | (B - A)))
        steps:
          - title: Find the overlap
            text: |
              Adding the two sizes counts it twice, so it has $@{a} + @{b} - @{u} = @{both}$ elements.
          - title: Remove it from each set
            text: |
              That leaves @{a - both} in $A - B$ and @{b - both} in $B - A$.
          - title: Join the two pieces
            text: |
              They share nothing, so the total is $@{a - both} + @{b - both} = @{u - both}$.
        takeaway: The elements in exactly one of two sets are the union without the intersection.
      - id: subsets-of-a-product
        title: Subsets of a product
        skill: 2
        kind: chain
        variants:
          - {m: 2, n: 3}
          - {m: 3, n: 3}
          - {m: 2, n: 5}
        prompt: |
          $A$ has @{m} elements and $B$ has @{n}. How many elements does $\mathcal{P}(A \times B)$ have?
        number:
          answer: 2^(m * n)
          slips:
            - value: 2^(m + n)
              why: That is the size of $\mathcal{P}(A) \times \mathcal{P}(B)$, a set of pairs of subsets.
            - value: m * n
              why: That counts the pairs, not the sets of pairs.
        verify: answer == sumOf(f(k) = combinations(m * n, k), 0, m * n)
        steps:
          - title: Work from the inside out
            text: |
              The product has $@{m} \times @{n} = @{m * n}$ ordered pairs.
          - title: Describe one member of the power set
            text: |
              It is a set of pairs, fixed by a yes or no for each of the @{m * n} pairs.
          - title: Multiply the choices
            text: |
              They are independent, so there are $2^@{m * n} = @{2^(m * n)}$ subsets.
        takeaway: Count the inner set first, then raise 2 to that power.
      - id: union-of-power-sets
        title: Two power sets together
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 3, c: 2}
          - {a: 5, b: 4, c: 3}
          - {a: 6, b: 3, c: 1}
        prompt: |
          $|A| = @{a}$, $|B| = @{b}$ and $|A \cap B| = @{c}$. How many elements are in $\mathcal{P}(A) \cup \mathcal{P}(B)$?
        number:
          answer: 2^a + 2^b - 2^c
          slips:
            - value: 2^(a + b - c)
              why: That is $\mathcal{P}(A \cup B)$, which also holds sets that lie inside neither $A$ nor $B$.
            - value: 2^a + 2^b
              why: Subsets of both sets have been counted twice.
        run:
          python: |
            from itertools import combinations
            P = lambda S: {t for k in range(len(S) + 1) for t in combinations(S, k)}
            print(len(P(range(@{a})) | P(range(@{a - c}, @{a - c + b}))))
        steps:
          - title: Count each power set
            text: |
              $A$ has $2^@{a} = @{2^a}$ subsets, and $B$ has $2^@{b} = @{2^b}$.
          - title: Find what they share
            text: |
              A set lies inside both exactly when it lies inside $A \cap B$. There are $2^@{c} = @{2^c}$ such sets.
          - title: Correct for the double count
            text: |
              The union has $@{2^a} + @{2^b} - @{2^c} = @{2^a + 2^b - 2^c}$ members.
        takeaway: Power sets respect intersections, but not unions.
      - id: pairs-one-way-only
        title: A product and its mirror image
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 4, c: 3}
          - {a: 6, b: 7, c: 4}
          - {a: 8, b: 3, c: 2}
        prompt: |
          $A$ has @{a} elements and $B$ has @{b}, and they have @{c} in common. How many pairs are in $(A \times B) - (B \times A)$?
        number:
          answer: a * b - c^2
          slips:
            - value: a * b - c
              why: The two entries of a shared pair need not be equal.
            - value: 0
              why: The products have the same size, but their pairs are ordered and mostly differ.
        run:
          python: |
            from itertools import product
            A = range(@{a}); B = range(@{a - c}, @{a - c + b})
            print(len(set(product(A, B)) - set(product(B, A))))
        steps:
          - title: Ask when a pair belongs to both products
            text: |
              Its first entry must be in $A$ and in $B$, and so must its second.
          - title: Count those pairs
            text: |
              Each entry has @{c} choices, giving $@{c} \times @{c} = @{c^2}$.
          - title: Remove them from the first product
            text: |
              That leaves $@{a} \times @{b} - @{c^2} = @{a * b - c^2}$.
        takeaway: Test membership in a product one coordinate at a time.
  - id: functions-between-sets
    title: Functions Between Sets
    cards:
      - title: How often is each target hit?
        text: |
          A function is **injective** if no two inputs share an output. It is **surjective** if every member of the codomain is an output, and **bijective** if it is both.

          The sets matter as much as the formula. Cubing is a bijection on the real numbers, but on the integers it misses 2, so it is only injective.
      - title: Forward and backward
        text: |
          The **image** of a set is the set of its outputs. The **preimage** of a set is the set of all inputs that land in it, and it exists even when the function has no inverse.

          The composition $g \circ f$ applies $f$ first. To find a preimage under it, go back through $g$ and then through $f$.
    problems:
      - id: classify-integer-maps
        title: Four maps on the integers
        skill: 3
        prompt: |
          Each rule is a function from $\mathbb{Z}$ to $\mathbb{Z}$. Match it to its description.
        match:
          - left: $n \mapsto 7 - n$
            right: Bijective
            why: Applying it twice returns the input, so it is its own inverse.
          - left: $n \mapsto 3n + 1$
            right: Injective only
            why: It never repeats a value, but it never gives 0.
          - left: Halve $n$ and round down
            right: Surjective only
            why: Both $2m$ and $2m + 1$ are sent to $m$.
          - left: $n \mapsto n^2 + n$
            right: Neither
            why: It sends both 0 and −1 to 0, and it is never negative.
        steps:
          - title: Look for two inputs that collide
            text: |
              Halving sends 0 and 1 to 0, and $n^2 + n$ sends 0 and −1 to 0. The two linear rules never repeat.
          - title: Look for an integer that is missed
            text: |
              No integer solves $3n + 1 = 0$ or $n^2 + n = -1$. The other two reach any $m$, from $7 - m$ and from $2m$.
          - title: Combine the two tests
            text: |
              Only $7 - n$ passes both, and only $n^2 + n$ fails both.
        takeaway: On an infinite set, being injective and being surjective are independent.
      - id: multiply-on-a-clock
        title: A multiplier that shuffles remainders
        skill: 3
        variants:
          - {n: 12, k: 5, w: [2, 9, 10]}
          - {n: 15, k: 4, w: [3, 5, 9]}
          - {n: 20, k: 9, w: [5, 6, 15]}
        prompt: |
          The function $f(x) = kx \bmod @{n}$ sends $\{0, 1, \dots, @{n - 1}\}$ to itself. For which $k$ is it a bijection?
        choice:
          show: '$k = @{it}$'
          right: {value: k}
          wrong:
            - value: w[1]
              why: It sends both 0 and @{n / gcd(n, w[1])} to 0.
            - value: w[2]
              why: The input @{n / gcd(n, w[2])} gives a multiple of @{n}, and so collides with 0.
            - value: w[3]
              why: Every output is a multiple of @{gcd(n, w[3])}, so 1 is missed.
        verify: countOf(g(x) = mod(answer * x, n) == 0, 0, n - 1) == 1
        steps:
          - title: Say when two inputs collide
            text: |
              They share an output when @{n} divides $k(x - y)$.
          - title: Find the multiplier that prevents it
            text: |
              Only @{k} has no prime factor in common with @{n}. For it, @{n} must divide $x - y$, which forces $x = y$.
          - title: Use the size of the set
            text: |
              The @{n} inputs then have @{n} different outputs, which fill the codomain.
        takeaway: A function from a finite set to itself is injective exactly when it is surjective.
      - id: size-of-an-image
        title: Outputs of a composition
        skill: 4
        variants:
          - {n: 10, c: 4}
          - {n: 15, c: 11}
          - {n: 20, c: 7}
        let:
          far: max(c - 1, n - c)
        prompt: |
          Let $f(x) = x - @{c}$ and $g(x) = x^2$. How many elements are in the image of $\{1, 2, \dots, @{n}\}$ under $g \circ f$?
        number:
          answer: far + 1
          slips:
            - value: n
              why: A number and its opposite have the same square, and a set holds it once.
            - value: far
              why: Zero is an output too.
        run:
          python: print(len({(x - @{c}) ** 2 for x in range(1, @{n} + 1)}))
        steps:
          - title: Apply the inner function
            text: |
              It slides the set to the integers from @{1 - c} to @{n - c}.
          - title: See which values the outer function merges
            text: |
              Squaring forgets the sign, so only the distance from zero matters.
          - title: Count the different distances
            text: |
              They run from 0 to @{far}, which gives @{far + 1} outputs.
        takeaway: An image can be smaller than the set it came from, since repeated outputs count once.
      - id: size-of-a-preimage
        title: Inputs that land in a set
        skill: 4
        kind: chain
        variants:
          - {a: 3, m: 10}
          - {a: 4, m: 9}
          - {a: 2, m: 12}
        let:
          lo: ceil((-m - 1) / a)
          hi: floor((m - 1) / a)
        prompt: |
          On the integers, $f(n) = @{a}n + 1$ and $g(n) = |n|$. How many integers are in the preimage of $\{0, 1, \dots, @{m}\}$ under $g \circ f$?
        number:
          answer: hi - lo + 1
          slips:
            - value: hi + 1
              why: Negative inputs can land in the set as well.
            - value: 2 * m + 1
              why: That goes back through $g$ only. Not all of those values come from $f$.
        verify: answer == countOf(h(x) = abs(a * x + 1) <= m, -40, 40)
        steps:
          - title: Go back through the outer function
            text: |
              The absolute value is at most @{m} when its input lies from $-@{m}$ to @{m}.
          - title: Go back through the inner function
            text: |
              Take 1 from each part of $-@{m} \le @{a}n + 1 \le @{m}$.
              $$-@{m + 1} \le @{a}n \le @{m - 1}$$
          - title: Count the integer solutions
            text: |
              They run from @{lo} to @{hi}, so there are @{hi - lo + 1}.
        takeaway: Undo a composition from the outside in.
      - id: bijective-composition
        title: What a bijective composition tells you
        skill: 3
        kind: chain
        prompt: |
          For $f\colon A \to B$ and $g\colon B \to C$, the composition $g \circ f$ is a bijection. What must be true?
        choice:
          right: $f$ is injective and $g$ is surjective
          wrong:
            - text: $f$ is surjective and $g$ is injective
              why: Both can fail, because $B$ may hold extra elements that $f$ never reaches.
            - text: Both $f$ and $g$ are injective
              why: The function $g$ may repeat a value on an element that $f$ never reaches.
            - text: Both $f$ and $g$ are surjective
              why: The function $f$ has to reach only enough of $B$ for $g$ to cover $C$.
        steps:
          - title: Ask whether a collision in the first function could be repaired
            text: |
              If $f(x) = f(y)$, then $g$ gives them the same output too. So $f$ must be injective.
          - title: Ask where the final outputs come from
            text: |
              Each member of $C$ is $g$ of something, so $g$ is surjective.
          - title: Show that nothing more follows
            text: |
              Let $A$ and $C$ have one element each, and $B$ have two. Then $f$ misses one, and $g$ merges the two.
        takeaway: A composition passes injectivity to its first function and surjectivity to its last.
  - id: rounding-and-infinity
    title: Floors and Infinities
    cards:
      - title: Round down, round up
        text: |
          The **floor** $\lfloor x \rfloor$ is the greatest integer that is at most $x$. The **ceiling** $\lceil x \rceil$ is the least integer that is at least $x$.

          Down means to the left on the number line, so the floor of −0.3 is −1. Saying $\lfloor x \rfloor = n$ is the same as saying $n \le x < n + 1$.
      - title: Can it be listed?
        text: |
          A set is **countable** if it is finite, or if its members fit in one endless list in which each has a finite position. The integers do: 0, 1, −1, 2, −2, and so on. So do the rationals.

          The real numbers do not. Given any list of them, you can build a number that differs from each entry in some decimal place.
    problems:
      - id: negative-floors
        title: Rounding on both sides of zero
        skill: 5
        variants:
          - {p: 3.2, q: 4.1, k: 2}
          - {p: 5.7, q: 1.3, k: 3}
          - {p: 0.4, q: 6.2, k: 5}
        prompt: |
          Evaluate $@{k}\lfloor -@{p} \rfloor + \lceil @{q} \rceil$.
        number:
          answer: k * floor(-p) + ceil(q)
          slips:
            - value: -k * floor(p) + ceil(q)
              why: Dropping the decimals of a negative number moves it up, but a floor moves down.
            - value: k * floor(-p) + floor(q)
              why: A ceiling rounds up, however small the fractional part is.
        verify: answer == -k * countOf(f(x) = x < p, 0, 20) + countOf(g(x) = x < q, 0, 20)
        steps:
          - title: Place the negative number between two integers
            text: |
              It lies between @{floor(-p)} and @{floor(-p) + 1}. The floor is the one on the left, @{floor(-p)}.
          - title: Round the other number upward
            text: |
              The least integer above @{q} is @{ceil(q)}.
          - title: Combine the integers
            text: |
              That gives $@{k}(@{floor(-p)}) + @{ceil(q)} = @{k * floor(-p) + ceil(q)}$.
        takeaway: The floor of a negative non-integer lies further from zero than the number does.
      - id: floor-equation
        title: Integers with a given floor and ceiling
        skill: 5
        kind: chain
        variants:
          - {r: 6, d: 10, c: 5}
          - {r: 9, d: 12, c: 8}
          - {r: 7, d: 9, c: 6}
        let:
          lo: max(r^2, d * (c - 1) + 1)
          hi: min((r + 1)^2 - 1, d * c)
        prompt: |
          How many integers $n$ satisfy both conditions?
          $$\lfloor \sqrt{n} \rfloor = @{r}, \quad \lceil n/@{d} \rceil = @{c}$$
        number:
          answer: hi - lo + 1
          slips:
            - value: 2 * r + 1
              why: That uses only the condition on the square root.
        verify: answer == countOf(f(x) = floor(sqrt(x)) == r and ceil(x / d) == c, 0, 200)
        steps:
          - title: Turn the floor into inequalities
            text: |
              It says $@{r} \le \sqrt{n} < @{r + 1}$, so $@{r^2} \le n < @{(r + 1)^2}$.
          - title: Do the same for the ceiling
            text: |
              Here it is the upper end that is included: $@{d * (c - 1)} < n \le @{d * c}$.
          - title: Count the overlap
            text: |
              Both hold from @{lo} to @{hi}, which is @{hi - lo + 1} integers.
        takeaway: A floor includes the lower end of its interval, and a ceiling the upper end.
      - id: the-uncountable-one
        title: Four infinite sets
        skill: 6
        prompt: |
          Which of these sets is uncountable?
        choice:
          right: All subsets of the positive integers
          wrong:
            - text: All finite subsets of the positive integers
              why: Only finitely many have a given largest member, so they can be listed by it.
            - text: All finite strings of letters
              why: They can be listed by length, and alphabetically within each length.
            - text: All rational numbers between 0 and 1
              why: They can be listed by denominator, although they are densely packed.
        steps:
          - title: Try to split each set into finite batches
            text: |
              Length, denominator and largest member do this for three of them. Listing batch after batch reaches everything.
          - title: Suppose that the remaining set had a list
            text: |
              Call the subsets $S_1, S_2, \dots$, and let $D$ hold each $n$ that is not in $S_n$.
          - title: Look for the new set in the list
            text: |
              $D$ disagrees with each $S_n$ about $n$, so it is missing. No list can hold all the subsets.
        takeaway: Objects with finite descriptions can always be listed.
      - id: position-in-the-list
        title: Listing pairs of integers
        skill: 6
        kind: chain
        variants:
          - {a: 3, b: 5}
          - {a: 6, b: 4}
          - {a: 2, b: 10}
        let:
          before: (a + b - 2) * (a + b - 1) / 2
        prompt: |
          To show that pairs of positive integers are countable, list them by their sum, breaking ties by the smaller first entry.
          $$(1, 1), (1, 2), (2, 1), (1, 3), \dots$$
          In which position is $(@{a}, @{b})$?
        number:
          answer: before + a
          slips:
            - value: before + b
              why: Within a batch, the first entry sets the order.
        run:
          python: print(sorted(((x + y, x, y) for x in range(1, 20) for y in range(1, 20))).index((@{a + b}, @{a}, @{b})) + 1)
        steps:
          - title: Find the size of each batch
            text: |
              There are $s - 1$ pairs with sum $s$. Our pair has sum @{a + b}.
          - title: Count all the earlier batches
            text: |
              Their sizes run from 1 to @{a + b - 2}.
              $$\frac{@{a + b - 2} \times @{a + b - 1}}{2} = @{before}$$
          - title: Count into the pair's own batch
            text: |
              Its first entry is @{a}, so its position is $@{before} + @{a} = @{before + a}$.
        takeaway: A listing proves countability because every member gets a finite position.
      - id: diagonal-argument
        title: Endless strings of bits
        skill: 6
        prompt: |
          Order this proof that the infinite strings of bits are uncountable.
        order:
          - text: Suppose that a list $s_1, s_2, \dots$ holds them all
            why: The rest of the proof works on this list.
          - text: Define bit $n$ of $d$ as the opposite of bit $n$ of $s_n$
            why: The new string is built from the list.
          - text: So $d \ne s_n$ for each $n$
            why: This follows from how $d$ was defined.
          - text: The list misses a string, which is a contradiction
            why: This needs $d$ to differ from every entry.
        steps:
          - title: Assume the opposite of the claim
            text: |
              If the strings were countable, one list would include them all.
          - title: Build a string against the list
            text: |
              Flipping the diagonal gives a string $d$ that differs from entry $n$ at position $n$.
          - title: Compare it with the assumption
            text: |
              It is an infinite string of bits that equals no entry, so the list was not complete.
        takeaway: A diagonal argument defeats each entry of a list at a different position.
