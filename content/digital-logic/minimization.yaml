skills:
  - Find minterms and their neighbors on a Karnaugh map
  - Group the ones of a map into a minimal sum of products
  - Group the zeros of a map into a minimal product of sums
  - Make use of don't-care inputs
  - Pick out prime implicants and the essential ones
  - Combine terms by the Quine-McCluskey method
lessons:
  - id: karnaugh-maps
    title: Karnaugh Maps
    cards:
      - title: A truth table with neighbors
        text: |
          A **Karnaugh map** gives each row of a truth table a cell. The headings run `00`, `01`, `11`, `10`, so that cells sharing a side differ in exactly one variable. The map also wraps around: the left edge touches the right, and the top touches the bottom.

          This map shows each cell's minterm number, which is its bits $ABCD$ read in binary. Row `01` and column `11` give `0111`, or 7.
        figures:
          - alt: A map with rows AB and columns CD, each in the order 00, 01, 11, 10. Its rows hold the minterms 0, 1, 3, 2, then 4, 5, 7, 6, then 12, 13, 15, 14, then 8, 9, 11, 10.
            diagram: |
              rect 0,0 4,4 gray thin
              line 1,0 1,4 2,4 2,0 3,0 3,4 gray thin
              line 0,1 4,1 4,2 0,2 0,3 4,3 gray thin
              text 2,4.9 "CD" blue
              text -1.2,2 "AB" blue
              text 0.5,4.35 "00" blue
              text 1.5,4.35 "01" blue
              text 2.5,4.35 "11" blue
              text 3.5,4.35 "10" blue
              text -0.45,3.5 "00" blue
              text -0.45,2.5 "01" blue
              text -0.45,1.5 "11" blue
              text -0.45,0.5 "10" blue
              text 0.5,3.5 "0"
              text 1.5,3.5 "1"
              text 2.5,3.5 "3"
              text 3.5,3.5 "2"
              text 0.5,2.5 "4"
              text 1.5,2.5 "5"
              text 2.5,2.5 "7"
              text 3.5,2.5 "6"
              text 0.5,1.5 "12"
              text 1.5,1.5 "13"
              text 2.5,1.5 "15"
              text 3.5,1.5 "14"
              text 0.5,0.5 "8"
              text 1.5,0.5 "9"
              text 2.5,0.5 "11"
              text 3.5,0.5 "10"
      - title: A group is a product term
        text: |
          A **group** is a rectangle of 1, 2, 4, 8 or 16 ones, which may wrap around the edges. Its term keeps only the variables that are the same in all its cells, with a prime (NOT) on those that are 0.

          Cells 2, 3, 6 and 7 all have $A = 0$ and $C = 1$, while $B$ and $D$ vary. Their term is $A'C$. Each appearance of a variable is a **literal**, and doubling a group removes one literal.
      - title: Choosing the groups
        text: |
          A **minimal sum of products** has the fewest terms possible, and then the fewest literals. Cover every 1 and no 0, make each group as large as you can, and let groups overlap. Begin with the ones that can be grouped in only one way.

          With ones in cells 2, 3, 6, 7 and 15, cell 15 can pair only with 7, giving $BCD$. The square $A'C$ covers the rest and reuses cell 7, so $F = A'C + BCD$.
    problems:
      - id: number-a-cell
        title: A map with a single one
        skill: 1
        variants:
          - {r: 3, c: 2}
          - {r: 2, c: 4}
          - {r: 4, c: 1}
        let:
          code: '[0, 1, 3, 2]'
          m: 4 * code[r] + code[c]
          g: 'map(0:15, f(k) = k == m ? "1" : "0")'
        prompt: |
          This Karnaugh map holds a single 1. What is the number of its minterm? Read the inputs in the order $ABCD$, with $A$ the most significant.
        # Draws the list g, which holds the cells in minterm order.
        figures: &map
          - alt: A Karnaugh map with rows AB and columns CD, each in the order 00, 01, 11, 10. From the top, its rows read @{g[1]} @{g[2]} @{g[4]} @{g[3]}, then @{g[5]} @{g[6]} @{g[8]} @{g[7]}, then @{g[13]} @{g[14]} @{g[16]} @{g[15]}, then @{g[9]} @{g[10]} @{g[12]} @{g[11]}.
            diagram: |
              rect 0,0 4,4 gray thin
              line 1,0 1,4 2,4 2,0 3,0 3,4 gray thin
              line 0,1 4,1 4,2 0,2 0,3 4,3 gray thin
              text 2,4.9 "CD" blue
              text -1.2,2 "AB" blue
              text 0.5,4.35 "00" blue
              text 1.5,4.35 "01" blue
              text 2.5,4.35 "11" blue
              text 3.5,4.35 "10" blue
              text -0.45,3.5 "00" blue
              text -0.45,2.5 "01" blue
              text -0.45,1.5 "11" blue
              text -0.45,0.5 "10" blue
              text 0.5,3.5 "@{g[1]}"
              text 1.5,3.5 "@{g[2]}"
              text 2.5,3.5 "@{g[4]}"
              text 3.5,3.5 "@{g[3]}"
              text 0.5,2.5 "@{g[5]}"
              text 1.5,2.5 "@{g[6]}"
              text 2.5,2.5 "@{g[8]}"
              text 3.5,2.5 "@{g[7]}"
              text 0.5,1.5 "@{g[13]}"
              text 1.5,1.5 "@{g[14]}"
              text 2.5,1.5 "@{g[16]}"
              text 3.5,1.5 "@{g[15]}"
              text 0.5,0.5 "@{g[9]}"
              text 1.5,0.5 "@{g[10]}"
              text 2.5,0.5 "@{g[12]}"
              text 3.5,0.5 "@{g[11]}"
        number:
          answer: m
          slips:
            - value: 4 * (r - 1) + c - 1
              why: That counts the cells in reading order. The headings put `11` before `10`, so the numbers do not run in sequence.
            - value: 4 * code[c] + code[r]
              why: That puts the column's bits first. The row gives $A$ and $B$, the more significant pair.
        verify: answer == [0, 1, 3, 2, 4, 5, 7, 6, 12, 13, 15, 14, 8, 9, 11, 10][4 * (r - 1) + c]
        steps:
          - title: Read the cell's two headings
            text: |
              The 1 is in the row where $AB$ is `@{bin(code[r], 2)}` and the column where $CD$ is `@{bin(code[c], 2)}`.
          - title: Join them in order of significance
            text: |
              The row's bits come first, so $ABCD$ is `@{bin(m, 4)}`.
          - title: Convert to decimal
            text: |
              With the weights 8, 4, 2 and 1, that pattern is minterm @{m}.
        takeaway: Number a cell from its headings, not from its position.
      - id: find-a-neighbor
        title: A partner for one minterm
        skill: 1
        variants:
          - {m: 8, pal: 10, seq: 7, corner: 13, far: 11, v: C, T: AB'D', edges: left and right}
          - {m: 3, pal: 11, seq: 4, corner: 5, far: 0, v: A, T: B'CD, edges: top and bottom}
          - {m: 12, pal: 14, seq: 11, corner: 5, far: 15, v: C, T: ABD', edges: left and right}
        prompt: |
          A Karnaugh map of $F(A, B, C, D)$ has rows $AB$ and columns $CD$, with $A$ the most significant input. Which minterm can form a group of two with $m_{@{m}}$?
        choice:
          show: '$m_{@{it}}$'
          right: {value: pal}
          wrong:
            - value: seq
              why: The numbers are consecutive, but `@{bin(m, 4)}` and `@{bin(seq, 4)}` differ in several bits.
            - value: corner
              why: That cell touches only at a corner. A diagonal move changes two variables.
            - value: far
              why: That cell is in the same row but two columns away, so both $C$ and $D$ change.
        verify: countOf(f(k) = mod(floor(m / 2^k), 2) != mod(floor(answer / 2^k), 2), 0, 3) == 1
        steps:
          - title: Write the minterm in binary
            text: |
              Cells are neighbors when they differ in exactly one variable, so start from the bits: `@{bin(m, 4)}`.
          - title: Flip one bit at a time
            text: |
              Changing $A$, $B$, $C$ or $D$ gives the minterms @{bitXor(m, 8)}, @{bitXor(m, 4)}, @{bitXor(m, 2)} and @{bitXor(m, 1)}. Of these, only @{pal} is offered.
          - title: See the pair on the map
            text: |
              The two cells meet across the @{edges} edges. Only $@{v}$ differs, so together they make the term $@{T}$.
        takeaway: Every cell of a four-variable map has four neighbors, counting those across the edges.
      - id: name-four-groups
        title: Terms for four groups
        skill: 2
        prompt: |
          Each list of minterms is a group on the map of $F(A, B, C, D)$, with $A$ the most significant input. Match each group to its product term. A prime means NOT.
        match:
          - left: 0, 1, 4, 5
            right: $A'C'$
            why: All four cells have $A = 0$ and $C = 0$.
          - left: 4, 6, 12, 14
            right: $BD'$
            why: This group wraps from the left edge to the right, with $B = 1$ and $D = 0$.
          - left: 1, 3, 9, 11
            right: $B'D$
            why: This group wraps from the top edge to the bottom, with $B = 0$ and $D = 1$.
          - left: 4, 5, 12, 13
            right: $BC'$
            why: The middle two rows have $B = 1$, and the left two columns have $C = 0$.
        run:
          python: |
            for group in [(0, 1, 4, 5), (4, 6, 12, 14), (1, 3, 9, 11), (4, 5, 12, 13)]:
                columns = zip("ABCD", zip(*[format(k, "04b") for k in group]))
                print("$" + "".join(v + "'" * (c[0] == "0") for v, c in columns if len(set(c)) == 1) + "$")
        steps:
          - title: Compare the bits within one group
            text: |
              Minterms 0, 1, 4 and 5 are `0000`, `0001`, `0100` and `0101`. With a dash for each bit that varies, they share the pattern `0-0-`.
          - title: Do the same for the others
            text: |
              The group 4, 6, 12, 14 shares `-1-0`. The group 1, 3, 9, 11 shares `-0-1`, and 4, 5, 12, 13 shares `-10-`.
          - title: Turn the fixed bits into literals
            text: |
              A 1 gives the plain variable and a 0 gives its complement. In the same order, the terms are $A'C'$, $BD'$, $B'D$ and $BC'$.
        takeaway: A group's term names only the variables that stay fixed across it.
      - id: cover-seven-ones
        title: Covering seven ones
        skill: 2
        kind: chain
        variants:
          - {ask: sop, on: [0, 2, 8, 10, 11, 14, 15], free: [], sq: AC, wrap: B'D', cells: the four corners, fixed: $B = 0$ and $D = 0$, place: lower right, split: AC + A'B'D' + AB'D', short: AC + B'C'D', lost: '0010', flip: A'C' + BD}
          - {ask: sop, on: [0, 1, 3, 4, 5, 9, 11], free: [], sq: A'C', wrap: B'D, cells: the middle two cells of the top and bottom rows, fixed: $B = 0$ and $D = 1$, place: upper left, split: A'C' + A'B'D + AB'D, short: A'C' + AB'D, lost: '0011', flip: AC + BD'}
        let: &cells
          g: 'map(0:15, f(k) = count(filter(on, p(u) = u == k)) > 0 ? "1" : count(filter(free, q(u) = u == k)) > 0 ? "X" : "0")'
        prompt: |
          Which is the minimal sum of products for this Karnaugh map? A prime means NOT.
        figures: *map
        choice:
          right: $@{sq} + @{wrap}$
          wrong:
            - text: $@{split}$
              why: That is the right function, but its two pairs join across the top and bottom edges into one group of four.
            - text: $@{short}$
              why: That leaves the 1 at $ABCD$ = `@{lost}` uncovered.
            - text: $@{flip}$
              why: That has the right groups with the primes reversed. In a product, a variable that stays at 0 takes the prime.
        # Searches every cover of the map, and prints what the row asks for.
        run: &search
          python: |
            from itertools import combinations, product
            on, free = set(@{on}), set(@{free})
            off = set(range(16)) - on - free
            cells = dict(("".join(p), set(k for k in range(16) if all(c in ("-", b) for c, b in zip(p, format(k, "04b"))))) for p in product("01-", repeat=4))
            union = lambda ps: set().union(*[cells[p] for p in ps])
            literals = lambda ps: sum(4 - p.count("-") for p in ps)
            def primes(need):
                fit = [p for p in cells if cells[p] <= need | free]
                return [p for p in fit if not any(cells[p] < cells[q] for q in fit)]
            def best(need):
                for n in range(1, 9):
                    covers = [c for c in combinations(primes(need), n) if need <= union(c)]
                    if covers:
                        return min(covers, key=literals)
            spell = lambda p, primed: [v + "'" * (c == primed) for v, c in zip("ABCD", p) if c != "-"]
            P, S, Z = primes(on), best(on), best(off)
            print(dict(
                sop="$" + " + ".join(sorted("".join(spell(p, "0")) for p in S)) + "$",
                pos="$" + "".join(sorted("(" + " + ".join(spell(p, "1")) + ")" for p in Z)) + "$",
                cost="%d terms and %d literals" % (len(S), literals(S)),
                used=len(union(S) & free),
                saving=literals(S) - literals(Z),
                primes="\n".join(sorted(P, reverse=True)),
                counts="%d prime, %d essential" % (len(P), sum(not on <= union(set(P) - set([p])) for p in P)),
            )["@{ask}"])
        steps:
          - title: Take the group that is in plain view
            text: |
              Four ones form a square at the @{place}. Across it, $B$ and $D$ vary while $A$ and $C$ stay fixed, so its term is $@{sq}$.
          - title: Look across the edges for the rest
            text: |
              Three ones remain. By reusing one cell of the square, they fit in a single group made of @{cells}. There @{fixed}, which gives $@{wrap}$.
          - title: Check that nothing can grow or go
            text: |
              A group of eight is impossible with seven ones, and each group covers ones that the other misses.
              $$F = @{sq} + @{wrap}$$
        takeaway: Wrapping around the edges and reusing cells both make groups larger and terms shorter.
      - id: tempting-square
        title: The cost of an eight-cell function
        skill: 2
        kind: chain
        variants:
          - {ask: cost, on: [1, 5, 6, 7, 11, 12, 13, 15], free: []}
        let: *cells
        prompt: |
          How many product terms, and how many literals in all, does the minimal sum of products for this map have? Each appearance of a variable counts as one literal.
        figures: *map
        choice:
          right: 4 terms and 12 literals
          wrong:
            - text: 5 terms and 14 literals
              why: That keeps the central square. Once the four outer ones are paired, every cell of the square is already covered.
            - text: 5 terms and 18 literals
              why: That takes the central square and leaves the outer ones as single cells. Groups may overlap, so each can be paired.
            - text: 4 terms and 8 literals
              why: That gives each pair two literals. A pair removes only one of the four variables, which leaves three.
        run: *search
        steps:
          - title: Find the ones that have only one way to be grouped
            text: |
              The four ones on the border, minterms 1, 6, 11 and 12, each have just one neighboring 1.
          - title: Form the groups that they force
            text: |
              The pairs are 1 with 5, 6 with 7, 11 with 15, and 12 with 13. Their terms are $A'C'D$, $A'BC$, $ACD$ and $ABC'$.
          - title: See what is left to cover
            text: |
              Nothing is left, since each pair takes one cell of the central square $BD$. The largest group is not needed, and the cost is $4 \times 3 = 12$ literals.
        takeaway: Start with the groups that are forced, because they may make the largest group unnecessary.
  - id: zeros-and-dont-cares
    title: Zeros and Don't-Cares
    cards:
      - title: Grouping the zeros
        text: |
          Grouping the **zeros** of a map gives a minimal sum of products for the complement, $F'$. De Morgan's laws then turn it into a minimal **product of sums** for $F$.

          If the zeros form the groups $AB$ and $C'D$, then
          $$\begin{aligned} F' &= AB + C'D \\ F &= (A' + B')(C + D') \end{aligned}$$
          Each bracket is 0 on one group. The two minimal forms of a function can differ in size, so it pays to try both.
      - title: Inputs that never occur
        text: |
          If an input pattern cannot occur, its output is a **don't-care**, marked X. Count an X as 1 when that enlarges a group of ones, and otherwise leave it out. No X has to be covered.

          A BCD digit $ABCD$ never takes the values 10 to 15. To detect the digit 9, group cell 9 with the don't-cares 11, 13 and 15. The term shrinks from $AB'C'D$ to $AD$. The finished circuit still gives a definite output for every X: 1 inside a group, and 0 outside.
    problems:
      - id: one-group-of-zeros
        title: A function with four zeros
        skill: 3
        variants:
          - {ask: pos, off: [2, 3, 10, 11], on: [0, 1, 4, 5, 6, 7, 8, 9, 12, 13, 14, 15], free: [], fixed: $B = 0$ and $C = 1$, key: B + C', swap: B' + C, comp: B'C, both: BC'}
          - {ask: pos, off: [4, 6, 12, 14], on: [0, 1, 2, 3, 5, 7, 8, 9, 10, 11, 13, 15], free: [], fixed: $B = 1$ and $D = 0$, key: B' + D, swap: B + D', comp: BD', both: B'D}
        prompt: |
          The function $F(A, B, C, D)$ is 0 in the cells @{off}, and 1 everywhere else. Input $A$ is the most significant, and a prime means NOT. Which expression equals $F$?
        choice:
          right: $(@{key})$
          wrong:
            - text: $(@{swap})$
              why: That places the primes as for a group of ones. A sum must be 0 on its group, so the variable that is 1 takes the prime.
            - text: $(@{comp})$
              why: That product is 1 on the four listed cells, so it is the complement of $F$.
            - text: $(@{both})$
              why: That complements the literals without changing AND to OR. It is 1 in only four cells, not twelve.
        run: *search
        steps:
          - title: Find what the zeros have in common
            text: |
              They are `@{bin(off[1], 4)}`, `@{bin(off[2], 4)}`, `@{bin(off[3], 4)}` and `@{bin(off[4], 4)}`. These are all the cells with @{fixed}.
          - title: Write the complement
            text: |
              The complement is 1 exactly where $F$ is 0, so $F' = @{comp}$.
          - title: Invert it
            text: |
              By De Morgan's law, $F$ is 1 as soon as either condition fails.
              $$F = (@{comp})' = @{key}$$
        takeaway: A group of zeros gives a sum in which every literal is 0 throughout the group.
      - id: choose-the-xs
        title: A map with three free cells
        skill: 4
        variants:
          - {ask: sop, on: [1, 3, 7, 12], free: [5, 10, 14]}
        let: *cells
        prompt: |
          Each X on this map is a don't-care. Which is the minimal sum of products that meets the specification? A prime means NOT.
        figures: *map
        choice:
          right: $A'D + ABD'$
          wrong:
            - text: $A'D + ABD' + ACD'$
              why: That works, but the term $ACD'$ covers only don't-cares, which need no cover.
            - text: $A'D + ABC'D'$
              why: That works, but it misses the X across the edge from cell `1100`, which removes a literal.
            - text: $A'D + AD'$
              why: The group $AD'$ takes in cell `1000`, which is a required 0.
        run: *search
        steps:
          - title: Grow the cluster of ones
            text: |
              The three ones in the top half become a square if the X at `0101` counts as 1. There $A = 0$ and $D = 1$, which gives $A'D$.
          - title: Grow the lone one
            text: |
              Cell `1100` pairs across the edge with the X at `1110`, giving $ABD'$. Every way of doubling that pair would bring in a 0.
          - title: Stop when the ones are covered
            text: |
              The X at `1010` helps no group, so it is left as 0.
              $$F = A'D + ABD'$$
        takeaway: Use a don't-care to enlarge a group, but never add a group just to cover one.
      - id: product-from-a-map
        title: A map for an OR-AND circuit
        skill: 3
        variants:
          - {ask: pos, on: [2, 3, 4, 5, 7, 10, 11, 12, 13, 15], free: []}
        let: *cells
        prompt: |
          The function on this map is to be built from OR gates that feed one AND gate. Which is its minimal product of sums? A prime means NOT.
        figures: *map
        choice:
          right: $(B + C)(B' + C' + D)$
          wrong:
            - text: $(B' + C')(B + C + D')$
              why: That turns the groups of zeros into sums without complementing their literals.
            - text: $(B + C)(B' + C')$
              why: That stretches the pair of zeros into a square, which also forces the ones at `0111` and `1111` to 0.
            - text: $(A + B + C)(B' + C' + D)$
              why: That covers the two zeros in the top row but not the two in the bottom row, which join them across the edge.
        run: *search
        steps:
          - title: Group the cells where the function is low
            text: |
              Four zeros wrap from the top row to the bottom, with $B = 0$ and $C = 0$. The other two form a pair in the last column, with $B = 1$, $C = 1$ and $D = 0$.
          - title: Write the complement from those groups
            text: |
              The zeros of $F$ are the ones of $F'$.
              $$F' = B'C' + BCD'$$
          - title: Apply De Morgan's laws
            text: |
              Each product becomes a sum of the opposite literals, and the sums are ANDed.
              $$F = (B + C)(B' + C' + D)$$
        takeaway: For a product of sums, minimize the complement and then invert it.
      - id: invalid-codes
        title: What a circuit does with bad digits
        skill: 4
        kind: chain
        variants:
          - {ask: used, on: [2, 3, 5, 7], free: [10, 11, 12, 13, 14, 15], P: B'C, p: [2, 3, 10, 11], Q: BD, q: [5, 7, 13, 15], hit: [10, 11, 13, 15]}
          - {ask: used, on: [4, 5, 6], free: [10, 11, 12, 13, 14, 15], P: BC', p: [4, 5, 12, 13], Q: BD', q: [4, 6, 12, 14], hit: [12, 13, 14]}
          - {ask: used, on: [2, 3, 6, 7, 9], free: [10, 11, 12, 13, 14, 15], P: C, p: [2, 3, 6, 7, 10, 11, 14, 15], Q: AD, q: [9, 11, 13, 15], hit: [10, 11, 13, 14, 15]}
        prompt: |
          A circuit reads a BCD digit $ABCD$, with $A$ the most significant bit. It must output 1 for the digits @{on}, and 0 for the other digits. It is built as the minimal sum of products, with the codes 10 to 15 as don't-cares.

          A fault later sends it each of those six invalid codes. For how many of them does it output 1?
        number:
          answer: count(hit)
          slips:
            - value: '0'
              why: That assumes that unused codes give 0. A don't-care that was taken into a group gives 1.
            - value: '6'
              why: That makes every don't-care a 1. Those outside all the groups give 0.
        run: *search
        steps:
          - title: Make the largest groups that the free cells allow
            text: |
              Put ones in the cells @{on} and an X in cells 10 to 15. Two groups cover the ones: (@{p}) and (@{q}).
          - title: Write the circuit that gets built
            text: |
              Keeping the fixed variables of each group gives
              $$F = @{P} + @{Q}$$
          - title: Apply the invalid codes
            text: |
              The gates give 1 for any cell in either group, valid or not. The invalid ones are @{hit}, which makes @{count(hit)}.
        takeaway: Once a circuit is built, every don't-care has become a definite 0 or 1.
      - id: cheaper-form
        title: Comparing the two minimal forms
        skill: 3
        kind: chain
        variants:
          - {ask: saving, on: [1, 2, 3, 9, 10, 11, 13, 14, 15], free: [], ones: 'four squares, $AC$, $AD$, $B''C$ and $B''D$', s: 8, zs: the second row and the first column, comp: A'B + C'D', pos: (A + B')(C + D), z: 4}
          - {ask: saving, on: [1, 2, 3, 4, 5, 6, 7], free: [], ones: 'three groups of four, $A''B$, $A''C$ and $A''D$', s: 6, zs: the bottom half and a pair that wraps around the first column, comp: A + B'C'D', pos: A'(B + C + D), z: 4}
          - {ask: saving, on: [5, 6, 7, 9, 10, 11], free: [], ones: 'four pairs, $A''BC$, $A''BD$, $AB''C$ and $AB''D$', s: 12, zs: two whole rows and the first column, comp: A'B' + AB + C'D', pos: (A + B)(A' + B')(C + D), z: 6}
        let: *cells
        prompt: |
          Find both the minimal sum of products and the minimal product of sums for this map. How many **fewer** literals does the product of sums have? Each appearance of a variable counts as one literal.
        figures: *map
        number:
          answer: s - z
          slips:
            - value: '0'
              why: That assumes that equal functions have equal costs. The two forms come from different groups, one set of ones and one of zeros.
            - value: s
              why: That is the whole cost of the sum of products. Subtract the cost of the other form.
        run: *search
        steps:
          - title: Cover the ones
            text: |
              They need @{ones}. That makes @{s} literals.
          - title: Cover the zeros
            text: |
              They fill @{zs}.
              $$F' = @{comp}$$
          - title: Invert and compare
            text: |
              Complementing keeps the count of @{z} literals.
              $$F = @{pos}$$
              The saving is $@{s} - @{z} = @{s - z}$.
        takeaway: When the zeros form fewer or larger groups than the ones, the product of sums is usually cheaper.
  - id: prime-implicants
    title: Prime Implicants and Tabulation
    cards:
      - title: Three grades of group
        text: |
          An **implicant** is a product term that covers only ones. It is **prime** if it does not fit inside a larger group. A prime implicant is **essential** if it covers some 1 that no other prime implicant covers.

          For three variables with ones at 1, 3, 6 and 7, the primes are the pairs (1, 3), (3, 7) and (6, 7). Cells 1 and 6 make the outer two essential. A minimal sum uses all the essential primes, plus as few others as will finish the cover.
      - title: Combining without a map
        text: |
          The **Quine-McCluskey method** finds every prime implicant from bit patterns.

          1. Sort the minterms by their number of ones.
          2. Compare each with all those that have one more 1. Merge any two that differ in just one bit, writing a dash there. A pattern may be used many times.
          3. Repeat on the results. Two patterns merge only if their dashes line up.

          Any pattern that never merges, in any round, is prime.
      - title: A short tabulation
        text: |
          Take the minterms `001`, `100`, `101`, `110` and `111`. The first round gives five patterns: `-01`, `10-`, `1-0`, `1-1` and `11-`.

          In the second round, `10-` and `11-` merge into `1--`. So do `1-0` and `1-1`, and the repeat is dropped. The pattern `-01` finds no partner. The primes are therefore `1--` and `-01`, which stand for the terms $A$ and $B'C$.
    problems:
      - id: patterns-that-merge
        title: A partner in the second round
        skill: 6
        variants:
          - {P: 01-0, pal: 11-0, skew: 0-10, two: 10-0, full: '1110', out: -1-0, v: A, both: A'BD' + ABD', T: BD'}
          - {P: 1-01, pal: 1-11, skew: 10-1, two: 1-10, full: '1111', out: 1--1, v: C, both: AC'D + ACD, T: AD}
        prompt: |
          In the Quine-McCluskey method, a dash marks a variable that has been removed. Which pattern of $ABCD$ can be merged with `@{P}`?
        choice:
          right: '`@{pal}`'
          wrong:
            - text: '`@{skew}`'
              why: Its dash is in another place, so the two terms do not contain the same variables.
            - text: '`@{two}`'
              why: The dashes line up, but two bits differ. A merge can remove only one variable.
            - text: '`@{full}`'
              why: That is a single minterm. With a pair it would make three cells, which no product term covers exactly.
        run:
          python: |
            for other in ["@{pal}", "@{skew}", "@{two}", "@{full}"]:
                if [sorted(p) for p in zip("@{P}", other) if p[0] != p[1]] == [["0", "1"]]:
                    print(other)
        steps:
          - title: Line up the dashes
            text: |
              Two terms can merge only if they contain the same variables. That leaves `@{pal}` and `@{two}`.
          - title: Count the bits that differ
            text: |
              Against `@{P}`, the pattern `@{two}` differs in two places, but `@{pal}` differs only in $@{v}$.
          - title: Confirm the merge with algebra
            text: |
              The differing variable drops out, leaving `@{out}`.
              $$@{both} = @{T}$$
        takeaway: Two patterns merge when their dashes match and exactly one other bit differs.
      - id: grade-four-terms
        title: Grading four product terms
        skill: 5
        variants:
          - {on: [0, 1, 5, 7, 10, 11, 14, 15], free: []}
        let: *cells
        prompt: |
          Match each product term to its standing for the function on this map. A prime mark means NOT.
        figures: *map
        match:
          - left: $A'B'C'$
            right: Essential prime implicant
            why: It covers cells 0 and 1, and cell 0 has no other neighboring 1.
          - left: $A'C'D$
            right: Prime, but not essential
            why: The pair 1 and 5 cannot grow, but other primes cover both of its cells.
          - left: $ABC$
            right: Implicant, but not prime
            why: Cells 14 and 15 are ones, but they lie inside the larger square $AC$.
          - left: $BD$
            right: Not an implicant
            why: The central square includes cell 13, where the function is 0.
        steps:
          - title: Check that each term covers only ones
            text: |
              The term $BD$ covers cells 5, 7, 13 and 15, and cell 13 holds a 0. The other three terms are pairs of ones.
          - title: Try to double each pair
            text: |
              The pair $ABC$ grows into the square at the lower right, so it is not prime. Doubling either of the other pairs would take in a 0.
          - title: Look for a cell with only one prime
            text: |
              Cell 0 lies only in $A'B'C'$, which makes that term essential. The cells of $A'C'D$ have alternatives: cell 1 pairs with 0, and cell 5 pairs with 7.
        takeaway: Ask in turn whether a term covers only ones, whether it can grow, and whether some cell depends on it.
      - id: first-round-count
        title: The size of the second column
        skill: 6
        variants:
          - {on: [0, 2, 5, 8, 10, 13], lowest: 0, a: [0], b: [2, 8], c: [5, 10], d: [13], pairs: '(0, 2), (0, 8), (2, 10), (8, 10) and (5, 13)', K: 5}
          - {on: [1, 3, 4, 5, 7, 12, 15], lowest: 1, a: [1, 4], b: [3, 5, 12], c: [7], d: [15], pairs: '(1, 3), (1, 5), (4, 5), (4, 12), (3, 7), (5, 7) and (7, 15)', K: 7}
          - {on: [0, 1, 6, 8, 9, 11, 14], lowest: 0, a: [0], b: [1, 8], c: [6, 9], d: [11, 14], pairs: '(0, 1), (0, 8), (1, 9), (8, 9), (6, 14) and (9, 11)', K: 6}
        let:
          tries: count(a) * count(b) + count(b) * count(c) + count(c) * count(d)
        prompt: |
          The Quine-McCluskey method is applied to a four-variable function with the minterms @{on}. How many patterns with one dash does the first round of merging produce?
        number:
          answer: K
          slips:
            - value: tries
              why: That counts every comparison between neighboring classes. A pair merges only if it differs in just one bit.
            - value: floor(count(on) / 2)
              why: That uses each minterm at most once. A minterm that has merged can still merge with others.
        run:
          python: |
            from itertools import combinations
            print(sum(p ^ q in (1, 2, 4, 8) for p, q in combinations(@{on}, 2)))
        steps:
          - title: Sort the minterms by their number of ones
            text: |
              Changing one bit changes this count by one, so only neighboring classes can merge.

              | Ones | Minterms |
              |---|---|
              | @{lowest} | @{a} |
              | @{lowest + 1} | @{b} |
              | @{lowest + 2} | @{c} |
              | @{lowest + 3} | @{d} |
          - title: Compare across each boundary
            text: |
              There are @{tries} comparisons to make. For example, `@{bin(a[1], 4)}` and `@{bin(b[1], 4)}` differ in one bit, so @{a[1]} and @{b[1]} merge.
          - title: Keep the pairs that differ in one bit
            text: |
              They are @{pairs}. Each gives its own pattern, so there are @{K}.
        takeaway: The first round lists every adjacent pair of minterms, however often each minterm is used.
      - id: tabulate-to-the-end
        title: Running the tabulation to its end
        skill: 6
        kind: chain
        variants:
          - {ask: primes, on: [0, 1, 2, 3, 7, 15], free: []}
        prompt: |
          A four-variable function has the minterms @{on}. The Quine-McCluskey method merges patterns until no more will merge. Which is the complete list of prime implicants?
        choice:
          right: '`00--`, `0-11`, `-111`'
          wrong:
            - text: '`00--`, `-111`'
              why: That is the minimal cover. The pattern `0-11` never merges, so it is prime even though it is not needed.
            - text: '`00--`, `--11`'
              why: That merges `0-11` with `-111`, whose dashes do not line up. The result would wrongly include minterm 11.
            - text: '`00--`, `001-`, `0-11`, `-111`'
              why: The pattern `001-` merges with `000-` in the second round, so it is not prime.
        run: *search
        steps:
          - title: Merge the minterms in pairs
            text: |
              Minterms 0 to 3 give `000-`, `00-0`, `00-1` and `001-`. Then 3 and 7 give `0-11`, and 7 and 15 give `-111`. Every minterm has merged.
          - title: Merge patterns whose dashes line up
            text: |
              The patterns `000-` and `001-` give `00--`, and so do `00-0` and `00-1`. Nothing else has its dash where `0-11` or `-111` does.
          - title: Collect everything that never merged
            text: |
              The second round leaves `00--` with no partner. The first round left `0-11` and `-111`, so there are three primes.
        takeaway: The primes are the unmerged patterns from every round, whether or not the final cover needs them.
      - id: count-primes-and-essentials
        title: A census of prime implicants
        skill: 5
        kind: chain
        variants:
          - {ask: counts, on: [0, 4, 5, 11, 13, 15], free: [], P: 5, E: 2, M: 3, list: 'five pairs: (0, 4), (4, 5), (5, 13), (13, 15) and (11, 15)', alone: 'Cells 0 and 11 each lie in just one pair. Every other 1 lies in two.'}
          - {ask: counts, on: [0, 2, 3, 5, 7, 8, 10, 11, 13, 15], free: [], P: 4, E: 2, M: 3, list: 'four groups of four: (0, 2, 8, 10), (5, 7, 13, 15), (3, 7, 11, 15) and (2, 3, 10, 11)', alone: 'Cell 0 lies only in the corner group, and cell 5 only in the central square. Each cell of the other two groups is covered twice.'}
          - {ask: counts, on: [0, 1, 5, 7, 8, 10, 14, 15], free: [], P: 8, E: 0, M: 4, list: 'eight pairs: (0, 1), (1, 5), (5, 7), (7, 15), (14, 15), (10, 14), (8, 10) and (0, 8)', alone: 'The pairs form a closed ring, so every 1 lies in exactly two of them.'}
        let: *cells
        prompt: |
          How many prime implicants does the function on this map have, and how many of them are essential?
        figures: *map
        choice:
          right: '@{P} prime, @{E} essential'
          wrong:
            - text: '@{P} prime, @{M} essential'
              why: A minimal sum has @{M} terms, but a term is not essential if another prime could cover each of its cells.
            - text: '@{M} prime, @{E} essential'
              why: That counts only the primes used in one minimal sum. A group that cannot grow is prime even if it is left out.
            - text: '@{M} prime, @{M} essential'
              why: That stops at one minimal cover and overlooks the other groups that overlap it.
        run: *search
        steps:
          - title: List every group that cannot grow
            text: |
              Include those that overlap or wrap around an edge. By minterm number, there are @{list}.
          - title: Look for ones that are covered only once
            text: |
              @{alone}
          - title: Count the primes that those cells force
            text: |
              @{E == 0 ? "None" : "Two"} of the @{P} primes are essential. A minimal sum still needs @{M} terms, so @{M - E} must be picked from the nonessential primes.
        takeaway: A prime implicant is essential only when some minterm has no other prime to cover it.
