skills:
  - Find an element's address from its index and size
  - Convert between a cell of a grid and its position in memory
  - Count the elements that an insertion or deletion shifts
  - Tell constant-time array operations from linear-time ones
  - Follow the size and capacity of a dynamic array
  - Work out the amortized cost of a resizing policy
lessons:
  - id: arrays-in-memory
    title: Arrays in Memory
    cards:
      - title: An index is a distance
        text: |
          Memory is a long row of bytes, each with a numbered **address**. An array keeps equal-sized elements side by side, starting at a **base** address.

          Indexes start at 0, so index $k$ has exactly $k$ elements before it. If each takes $w$ bytes,
          $$\text{address} = \text{base} + kw$$
          With a base of 300 and 2-byte elements, index 7 starts at $300 + 7 \times 2 = 314$. No searching is needed, so a far element is located as quickly as a near one.
      - title: A grid is stored in one line
        text: |
          **Row-major** order stores all of row 0, then all of row 1, and so on. With $C$ columns, the cell in row $r$ and column $c$ comes after $r$ full rows and $c$ more cells.
          $$\text{position} = rC + c$$
          In a grid of 2 rows and 3 columns, `g[1][0]` is at position $1 \times 3 + 0 = 3$.

          **Column-major** order stores whole columns instead. With $R$ rows, the position is $cR + r$, so that same cell is at position 1. Either position then acts as an ordinary array index.
    problems:
      - id: element-address
        title: Where an element starts
        skill: 1
        variants:
          - {B: 2000, w: 8, k: 13}
          - {B: 5120, w: 4, k: 25}
          - {B: 800, w: 12, k: 9}
        prompt: |
          The array `a` starts at byte address @{B}, and each element takes @{w} bytes. Indexes start at 0. At what address does `a[@{k}]` start?
        number:
          answer: B + k * w
          slips:
            - value: B + (k - 1) * w
              why: That treats `a[1]` as the first element. Counting from 0, there are @{k} elements before `a[@{k}]`.
            - value: B + k
              why: That moves one byte for each element, but each is @{w} bytes wide.
        verify: answer == iterate(f(x) = x + w, B, k)
        steps:
          - title: Count the elements that come before it
            text: |
              Indexes 0 to @{k - 1} lie between the start of the array and `a[@{k}]`. That is @{k} elements.
          - title: Turn that count into bytes
            text: |
              The elements are packed with no gaps, so they fill $@{k} \times @{w} = @{k * w}$ bytes.
          - title: Measure from the start of the array
            text: |
              The element begins right after those bytes.
              $$@{B} + @{k * w} = @{B + k * w}$$
        takeaway: A zero-based index is the number of elements to skip from the base address.
      - id: position-to-cell
        title: From a flat position back to a cell
        skill: 2
        variants:
          - {R: 4, C: 7, p: 17}
          - {R: 5, C: 8, p: 28}
        let:
          r: floor(p / C)
          c: mod(p, C)
        prompt: |
          A grid `g` with @{R} rows and @{C} columns is stored in row-major order. Rows, columns and positions all count from 0. Which cell, written `g[row][column]`, is at position @{p}?
        choice:
          right: '`g[@{r}][@{c}]`'
          wrong:
            - text: '`g[@{mod(p, R)}][@{floor(p / R)}]`'
              why: That fills columns of @{R} cells one after another, which is column-major order.
            - text: '`g[@{c}][@{r}]`'
              why: That swaps the quotient and the remainder. The quotient counts full rows, so it is the row index.
            - text: '`g[@{r + 1}][@{c + 1}]`'
              why: That is the right cell only if rows and columns are numbered from 1.
        run:
          python: |
            cells = [f"g[{r}][{c}]" for r in range(@{R}) for c in range(@{C})]
            print(cells[@{p}])
        steps:
          - title: Find how many positions one row uses
            text: |
              A row has one cell for each column, so a new row starts every @{C} positions. The number of rows plays no part.
          - title: Take out the full rows
            text: |
              Position @{p} has @{p} cells before it. Divide them into rows.
              $$@{p} = @{r} \times @{C} + @{c}$$
          - title: Read off the two indexes
            text: |
              The cell comes after @{r} full rows and @{c} cells of its own row, so it is `g[@{r}][@{c}]`.
        takeaway: Dividing a row-major position by the number of columns gives the row, and the remainder gives the column.
      - id: two-known-addresses
        title: An address from two others
        skill: 1
        kind: chain
        variants:
          - {p: 3, q: 8, r: 20, X: 1036, Y: 1096}
          - {p: 5, q: 9, r: 30, X: 4080, Y: 4144}
          - {p: 2, q: 12, r: 25, X: 648, Y: 888}
        let:
          w: (Y - X) / (q - p)
          B: X - p * w
        prompt: |
          A debugger shows that in an array of equal-sized records, `a[@{p}]` starts at byte address @{X} and `a[@{q}]` starts at @{Y}. At what address does `a[@{r}]` start?
        number:
          answer: B + r * w
          slips:
            - value: X + r * w
              why: That uses @{X} as the base. It is the address of `a[@{p}]`, which is already @{p} records into the array.
            - value: r * w
              why: That is the distance from the start of the array. The base address must be added.
        verify: (answer - Y) * (q - p) == (Y - X) * (r - q)
        steps:
          - title: Get the size of a record from the gap
            text: |
              Going from index @{p} to index @{q} passes over @{q - p} records, so in bytes each takes
              $$\frac{@{Y} - @{X}}{@{q - p}} = @{w}$$
          - title: Work back to the base
            text: |
              Index 0 is @{p} records before `a[@{p}]`.
              $$@{X} - @{p} \times @{w} = @{B}$$
          - title: Go forward to the wanted index
            text: |
              Skip @{r} records from the base.
              $$@{B} + @{r} \times @{w} = @{B + r * w}$$
        takeaway: Addresses rise in equal steps, so any two of them fix both the element size and the base.
      - id: layout-mismatch
        title: Two programs and one block of memory
        skill: 2
        kind: chain
        variants:
          - {r: 1, c: 2}
          - {r: 2, c: 1}
          - {r: 0, c: 2}
        let:
          p: 3 * c + r
          v: 10 * (floor(p / 4) + 1) + mod(p, 4) + 1
        prompt: |
          A program stores this grid in **row-major** order.

          ```
          11  12  13  14
          21  22  23  24
          31  32  33  34
          ```

          A library reads the same memory as a grid of 3 rows and 4 columns, but assumes **column-major** order. What value does it get for row @{r}, column @{c}? Indexes start at 0.
        number:
          answer: v
          slips:
            - value: 10 * (r + 1) + c + 1
              why: That is the value that the program put in that cell. The library computes a different position for it.
            - value: 10 * (c + 1) + r + 1
              why: That just swaps the row and the column, which describes the mix-up only for a square grid.
        run:
          python: |
            memory = iter([11, 12, 13, 14, 21, 22, 23, 24, 31, 32, 33, 34])
            seen = {(r, c): next(memory) for c in range(4) for r in range(3)}
            print(seen[@{r}, @{c}])
        steps:
          - title: Find the position that the library computes
            text: |
              It believes that whole columns of 3 cells are stored together. So it skips @{plural(c, "column")} and adds the row index.
              $$@{c} \times 3 + @{r} = @{p}$$
          - title: Write out what memory really holds
            text: |
              The program stored whole rows, so positions 0 to 7 hold 11, 12, 13, 14, 21, 22, 23, 24.
          - title: Read that position
            text: |
              Counting from 0, position @{p} holds @{v}. The read is inside the array, so nothing warns that the value should have been @{10 * (r + 1) + c + 1}.
        takeaway: Memory does not record a grid's layout, so the writer and the reader must use the same position formula.
      - id: width-from-addresses
        title: How wide a stored grid is
        skill: 2
        kind: chain
        variants:
          - {w: 4, r1: 2, c1: 7, r2: 5, c2: 1, X: 1124, Y: 1244}
          - {w: 8, r1: 1, c1: 6, r2: 3, c2: 2, X: 2168, Y: 2376}
          - {w: 2, r1: 3, c1: 9, r2: 7, c2: 1, X: 638, Y: 782}
        let:
          gap: (Y - X) / w
          dr: r2 - r1
          back: c1 - c2
        prompt: |
          A grid of @{w}-byte cells, written `g[row][column]`, is stored in row-major order with no gaps. The cell `g[@{r1}][@{c1}]` starts at byte address @{X}, and `g[@{r2}][@{c2}]` starts at @{Y}. How many columns does the grid have?
        number:
          answer: (gap + back) / dr
          slips:
            - value: gap / dr
              why: That treats the gap as exactly @{dr} rows, but the two cells are in different columns.
            - value: (gap - back) / dr
              why: That has the column change backward. The later cell is @{back} columns to the left, so the gap is less than @{dr} full rows.
        verify: X - w * (r1 * answer + c1) == Y - w * (r2 * answer + c2)
        steps:
          - title: Measure the gap in cells
            text: |
              Subtracting the addresses cancels the unknown base.
              $$\frac{@{Y} - @{X}}{@{w}} = @{gap}$$
          - title: Describe the same gap with rows and columns
            text: |
              With $C$ columns, moving down a row adds $C$ positions. Here we go down @{dr} rows and left @{back} columns.
              $$@{dr}C - @{back} = @{gap}$$
          - title: Solve for the row length
            text: |
              Add @{back} to both sides, and share the result among the @{dr} rows.
              $$C = \frac{@{gap} + @{back}}{@{dr}} = @{(gap + back) / dr}$$
        takeaway: In row-major order, a step down moves a whole row's length in memory, and a step sideways moves one cell.
  - id: the-cost-of-shifting
    title: The Cost of Shifting
    cards:
      - title: Making room and closing gaps
        text: |
          An array-based list keeps its $n$ items in order at indexes 0 to $n - 1$.

          To **insert** at index $k$, the items from $k$ on each move one place right. That is $n - k$ moves. To **delete** index $k$, the items after it move left, which is $n - k - 1$ moves. Always copy into the free slot, so that nothing is overwritten too soon.

          Deleting index 1 from `[4, 8, 5, 2]` moves the 5 and then the 2, leaving `[4, 5, 2]`.
      - title: Constant time and linear time
        text: |
          An operation takes **constant time**, $O(1)$, if its work does not grow with the number of items. It takes **linear time**, $O(n)$, if its work grows in proportion to that number. To tell which, count the slots that it touches.

          Repeating a linear operation adds up quickly. To total evenly spaced costs, multiply their number by the average of the first and last. Costs of 1, 2, and so on up to 9 total
          $$9 \times \frac{1 + 9}{2} = 45$$
          Going up to $n$ gives about $n^2/2$, which is **quadratic**.
    problems:
      - id: open-a-gap
        title: The assignments of an insertion
        skill: 3
        prompt: |
          The array `a` is `[3, 6, 8, 9, None]`, where `None` marks a spare slot. Arrange the assignments so that it ends as `[3, 5, 6, 8, 9]`.
        order:
          - text: '`a[4] = a[3]`'
            why: The spare slot is the only one that can be overwritten without losing a value.
          - text: '`a[3] = a[2]`'
            why: The 9 now has a copy at index 4, so its old slot can take the 8.
          - text: '`a[2] = a[1]`'
            why: The 8 is safe at index 3, so its old slot can take the 6.
          - text: '`a[1] = 5`'
            why: This erases the 6 at index 1, so the 6 must already have moved.
        run:
          python: |
            from itertools import permutations
            for lines in permutations(["a[1] = 5", "a[2] = a[1]", "a[3] = a[2]", "a[4] = a[3]"]):
                a = [3, 6, 8, 9, None]
                exec("\n".join(lines), {"a": a})
                if a == [3, 5, 6, 8, 9]: print("\n".join(lines))
        steps:
          - title: Find a slot that is safe to overwrite
            text: |
              An assignment destroys what its slot held. The 6, 8 and 9 are all still needed, so only index 4 can be written at the start.
          - title: Let the free slot travel
            text: |
              Copying the 9 frees index 3. Copying the 8 into that frees index 2, which takes the 6. The array is now `[3, 6, 6, 8, 9]`.
          - title: Fill the gap
            text: |
              The 6 at index 1 is a spare copy, so the 5 can replace it. One insertion has cost three moves.
        takeaway: To shift items right, begin with the one at the right end.
      - id: which-operation-slows
        title: The operation that feels a longer array
        skill: 4
        prompt: |
          An array-based list grows from a thousand items to a million. Its items always fill the slots from index 0 with no gaps. Which operation now takes about a thousand times as many steps as before?
        choice:
          right: Delete the middle item, keeping the rest in order
          wrong:
            - text: Overwrite the middle item with a new value
              why: The array is not walked to reach its middle. One address calculation finds the slot.
            - text: Swap the first item with the last item
              why: The distance between two slots adds no steps. Only those two are read and written.
            - text: Delete the first item by moving the last into its slot
              why: Deleting at the front is slow only if order must be kept. This fills the gap with a single move.
        steps:
          - title: Separate reaching a slot from changing slots
            text: |
              Any index is reached by one address calculation. So the cost of each operation depends only on how many slots it changes.
          - title: Count the slots for the local changes
            text: |
              Overwriting changes one slot and swapping changes two. Filling a gap with the last item moves one item, at the price of disturbing the order.
          - title: Count the slots when order must be kept
            text: |
              Every item after the middle moves left. That is about 500 moves in the short list and 500,000 in the long one, a thousand times as many.
        takeaway: Deleting from an array takes linear time only because the remaining items must stay packed and in order.
      - id: insert-then-delete
        title: Moves for two edits
        skill: 3
        variants:
          - {n: 20, p: 6, q: 15}
          - {n: 50, p: 10, q: 32}
          - {n: 36, p: 30, q: 4}
        prompt: |
          An array with spare room holds @{n} items at indexes 0 to @{n - 1}. A new item is inserted at index @{p}. Then the item that is now at index @{q} is deleted. Both edits keep the order by shifting the later items.

          How many one-place moves are made in all? Do not count writing the new item.
        number:
          answer: 2 * n - p - q
          slips:
            - value: 2 * n - p - q - 1
              why: That is one move short. The item at index @{p} moves too, and the deletion then acts on @{n + 1} items, not @{n}.
            - value: p + q
              why: That counts the items before each index. Those stay put, and the later ones move.
        run:
          python: |
            a = list(range(@{n}))
            b = a[:@{p}] + ["new"] + a[@{p}:]
            c = b[:@{q}] + b[@{q} + 1:]
            def moved(old, new): return sum(x in new and new.index(x) != old.index(x) for x in old)
            print(moved(a, b) + moved(b, c))
        steps:
          - title: List the indexes that must make room
            text: |
              The items at indexes @{p} to @{n - 1} each move right, which is $@{n} - @{p} = @{n - p}$ moves.
          - title: Close the gap in the longer list
            text: |
              The last item is now at index @{n}. Deleting index @{q} moves those at @{q + 1} to @{n} left, which is $@{n} - @{q} = @{n - q}$ moves.
          - title: Add the two edits
            text: |
              An item that moves right and then back has still been copied twice.
              $$@{n - p} + @{n - q} = @{2 * n - p - q}$$
        takeaway: An edit costs as many moves as there are items behind it at that moment.
      - id: drain-from-the-front
        title: Deleting the oldest entries one by one
        skill: 3
        kind: chain
        variants:
          - {n: 100, k: 10}
          - {n: 60, k: 20}
          - {n: 200, k: 8}
        let:
          T: k * (2 * n - 1 - k) / 2
        prompt: |
          A log keeps @{n} entries in an array, oldest first. To drop the @{k} oldest, a program deletes index 0 a total of @{k} times. Each deletion shifts all the remaining entries one place left. How many moves are made in all?
        number:
          answer: T
          slips:
            - value: k * (n - 1)
              why: That charges every deletion as much as the first. The array is one entry shorter each time.
            - value: n - k
              why: That moves each survivor once, as a single block deletion would. Here they move again for every deletion.
            - value: T + k
              why: That counts each deleted entry as a move. It is overwritten, not moved.
        run:
          python: |
            a, moves = list(range(@{n})), 0
            for _ in range(@{k}):
                for j in range(1, len(a)):
                    a[j - 1] = a[j]
                    moves += 1
                a.pop()
            print(moves)
        steps:
          - title: Cost the first and the last deletion
            text: |
              A deletion at index 0 moves every entry that remains. The first leaves @{n - 1} entries, and the last leaves @{n - k}.
          - title: Total the evenly falling costs
            text: |
              The cost drops by one each time, so the average is midway between those two.
              $$@{k} \times \frac{@{n - 1} + @{n - k}}{2} = @{T}$$
          - title: Compare with one larger shift
            text: |
              Copying each survivor @{k} places left in a single pass would give the same array in only @{n - k} moves.
        takeaway: Delete a block from an array in one shift, because separate deletions move the same items again and again.
      - id: scaling-front-insertions
        title: Predicting the time for a larger file
        skill: 4
        kind: chain
        variants:
          - {n: 100000, m: 3, t: 2}
          - {n: 120000, m: 5, t: 4}
          - {n: 110000, m: 4, t: 3}
        prompt: |
          A program reverses a file by inserting each line at index 0 of an array-based list that starts empty. Nearly all its time goes to shifting items, and every move takes equally long.

          It needs @{t} s for @{commas(n)} lines. About how long will it need for @{commas(m * n)} lines?
        choice:
          show: '@{it} s'
          right: {value: t * m^2}
          wrong:
            - value: t * m
              why: That allows for @{m} times as many insertions, but each also shifts about @{m} times as many items.
            - value: t * m^2 / 2
              why: That applies the half in $n^2/2$ to the ratio. Both runs have that half, so it cancels.
            - value: t * m^3
              why: That makes each insertion quadratic. One insertion is linear, and only the whole run is quadratic.
        verify: near(answer / t, combinations(m * n, 2) / combinations(n, 2), 0.001)
        steps:
          - title: Find the cost of one insertion
            text: |
              Inserting at index 0 moves every item already in the list. Over a run of $n$ lines, the list holds about $n/2$ items on average.
          - title: Total the moves for a whole run
            text: |
              There are $n$ insertions, so there are about $n^2/2$ moves.
          - title: Scale the measured time
            text: |
              The file is @{m} times as long, so the number of moves grows by the square of @{m}.
              $$@{t} \times @{m}^2 = @{t * m^2}\ \text{s}$$
        takeaway: A linear-time operation inside a loop over all the items makes the whole job quadratic.
  - id: dynamic-arrays
    title: Dynamic Arrays
    cards:
      - title: Size and capacity
        text: |
          A **dynamic array** has a **size**, the number of items, and a **capacity**, the number of slots. An append normally writes into a spare slot. If there is none, it first allocates a larger array and copies every item across.

          Start with a capacity of 1 and double when needed. Appends 2, 3 and 5 find the array full, and they copy 1, 2 and 4 items. After five appends, the size is 5 and the capacity is 8.
      - title: Spread the cost over all the appends
        text: |
          The **amortized** cost of an operation is the total cost of a sequence divided by its length.

          If each resize **multiplies** the capacity by a fixed factor, the copies form a geometric series, whose total is at most a fixed multiple of the size. With doubling, $1 + 2 + 4 + 8 = 15$ is less than twice its last term. Appends take amortized constant time.

          If each resize **adds** a fixed number of slots, resizes stay just as frequent while each gets more costly. The amortized cost is then linear.
      - title: Giving memory back
        text: |
          A dynamic array may also **shrink** after removals, by copying its items into a smaller array. A common rule halves the capacity when the size falls to a quarter of it.

          With a capacity of 40, that happens at a size of 10, and the new capacity is 20. The array is then half full, so several operations must pass before it resizes in either direction. To judge any such rule, ask how soon after one resize the next can come.
    problems:
      - id: spare-slots
        title: Unused room after many appends
        skill: 5
        variants:
          - {c: 3, n: 14, caps: '3, 6, 12, 24'}
          - {c: 5, n: 41, caps: '5, 10, 20, 40, 80'}
          - {c: 6, n: 50, caps: '6, 12, 24, 48, 96'}
        let:
          M: c * 2^ceil(log2(n / c))
        prompt: |
          An empty dynamic array has a capacity of @{c}. Whenever an append finds it full, the capacity doubles. How many slots are unused after @{n} appends?
        number:
          answer: M - n
          slips:
            - value: M
              why: That is the whole capacity. The items fill @{n} of those slots.
            - value: c * ceil(n / c) - n
              why: That adds @{c} slots at each resize. Doubling adds as many slots as the array already has.
        run:
          python: |
            cap = @{c}
            for size in range(@{n}):
                if size == cap: cap *= 2
            print(cap - @{n})
        steps:
          - title: List the capacities that the array passes through
            text: |
              Each resize doubles the one before, starting from @{c}. That gives @{caps}.
          - title: Find the last resize
            text: |
              Append number @{M / 2 + 1} finds all @{M / 2} slots full and raises the capacity to @{M}. That is enough for @{n} items.
          - title: Subtract the slots in use
            text: |
              The size counts only real items, which leaves $@{M} - @{n} = @{M - n}$ slots spare.
        takeaway: Soon after it doubles, a dynamic array is nearly half empty.
      - id: writes-per-append
        title: The average cost of an append
        skill: 6
        variants:
          - {c: 4, n: 40, terms: '4 + 8 + 16 + 32'}
          - {c: 2, n: 25, terms: '2 + 4 + 8 + 16'}
          - {c: 3, n: 50, terms: '3 + 6 + 12 + 24 + 48'}
        let:
          M: c * 2^ceil(log2(n / c))
          K: M - c
        prompt: |
          An empty dynamic array has a capacity of @{c}, which doubles whenever an append finds it full. Storing a new item costs one write, and so does copying one item during a resize. Over @{n} appends, what is the average number of writes per append?
        number:
          answer: (n + K) / n
          slips:
            - value: K / n
              why: That counts only the copies. Each of the @{n} appends also writes its own item.
            - value: (n + 2 * K) / n
              why: That charges each resize for the new capacity. Only the existing items are copied, and they fill half of it.
            - value: (n + M / 2) / n
              why: That counts only the last resize. The earlier ones copied items too.
        run:
          python: |
            cap, writes = @{c}, 0
            for size in range(@{n}):
                if size == cap:
                    writes += size
                    cap *= 2
                writes += 1
            print(writes / @{n})
        steps:
          - title: Find the sizes at which the array is copied
            text: |
              A resize copies a full array. The first copies @{c} items and the last copies @{M / 2}, since @{M} slots then hold everything.
              $$@{terms} = @{K}$$
          - title: Add the ordinary writes
            text: |
              Every append stores its own item, with or without a resize. The total is $@{K} + @{n} = @{K + n}$ writes.
          - title: Share the total among the appends
            text: |
              One append cost @{M / 2 + 1} writes, but most cost just one.
              $$\frac{@{K + n}}{@{n}} = @{(K + n) / n}$$
        takeaway: With doubling, appends average fewer than three writes each, however costly a single one is.
      - id: grow-then-shrink
        title: Capacity after a rise and a fall
        skill: 5
        variants:
          - {n: 20, m: 13, top: 32, cap: 16, story: 'At size 8, the capacity drops to 16'}
          - {n: 70, m: 58, top: 128, cap: 32, story: 'The capacity drops to 64 at size 32, and to 32 at size 16'}
          - {n: 33, m: 30, top: 64, cap: 8, story: 'The capacity drops to 32 at size 16, to 16 at size 8, and to 8 at size 4'}
        prompt: |
          An empty dynamic array has a capacity of 4. It doubles its capacity when an append finds it full. It halves its capacity when a removal leaves it exactly one quarter full.

          What is its capacity after @{n} appends followed by @{m} removals?
        number:
          answer: cap
          slips:
            - value: top
              why: That is the capacity at its peak. The size later falls to a quarter of it, so the array shrinks.
            - value: cap / 2
              why: That halves the array as soon as it is half full. This rule waits until it is a quarter full.
        run:
          python: |
            cap, size = 4, 0
            for _ in range(@{n}):
                if size == cap: cap *= 2
                size += 1
            for _ in range(@{m}):
                size -= 1
                if 4 * size == cap: cap //= 2
            print(cap)
        steps:
          - title: Find the capacity after the appends
            text: |
              Doubling from 4 reaches @{top / 2}, which is too small for @{n} items, and then @{top}.
          - title: Follow the size down past each threshold
            text: |
              The size falls to $@{n} - @{m} = @{n - m}$. Each threshold is a quarter of the capacity at that moment. @{story}.
          - title: Check the next threshold
            text: |
              Another halving would need a size of @{cap / 4}. The removals stop at @{n - m}, so the capacity stays @{cap}.
        takeaway: A dynamic array's capacity depends on its history as well as its present size.
      - id: policy-with-constant-cost
        title: Four ways to grow
        skill: 6
        prompt: |
          A dynamic array starts with 100 slots and copies all its items at every resize. Which rule for the number of slots to add keeps the average cost of an append below some constant, however many appends are made? Fractions are rounded up.
        choice:
          right: A tenth of the current capacity
          wrong:
            - text: Ten thousand at every resize
              why: A large fixed step only delays the trouble. The copy keeps growing, but always pays for just 10,000 appends.
            - text: The square root of the capacity
              why: The step grows, but too slowly. Copying $n$ items buys $\sqrt{n}$ appends, which is $\sqrt{n}$ copies for each.
            - text: 100, then 200, then 300, and so on
              why: Growing steps are not enough. These become an ever smaller fraction of the capacity that must be copied.
        run:
          python: |
            from math import ceil, sqrt
            rules = {
                "A tenth of the current capacity": lambda cap, j: ceil(cap / 10),
                "fixed": lambda cap, j: 10000,
                "root": lambda cap, j: ceil(sqrt(cap)),
                "rising": lambda cap, j: 100 * j,
            }
            def average(rule, n):
                cap, copies, j = 100, 0, 1
                while cap < n:
                    copies, cap, j = copies + cap, cap + rule(cap, j), j + 1
                return copies / n
            for name, rule in rules.items():
                if average(rule, 10**8) < 2 * average(rule, 10**6): print(name)
        steps:
          - title: Compare what a resize costs with what it buys
            text: |
              Resizing a full array of $n$ items costs $n$ copies. Adding $s$ slots buys $s$ appends before the next resize, so each bears $n/s$ copies.
          - title: Say when that share stays bounded
            text: |
              The ratio $n/s$ stays below a constant only if $s$ keeps up with $n$. Adding a tenth makes it about 10 at every size.
          - title: Try the other rules on a huge array
            text: |
              At 100 million items, a step of 10,000 and a square-root step both mean 10,000 copies per append. The rising steps have reached only about 141,000, which means about 700. All three shares keep growing.
        takeaway: Growing by any fixed percentage gives amortized constant time, and the percentage only sets the constant.
      - id: resizing-at-the-boundary
        title: An array that shrinks eagerly
        skill: 6
        kind: chain
        variants:
          - {n: 64, m: 10}
          - {n: 256, m: 6}
          - {n: 32, m: 25}
        prompt: |
          A dynamic array doubles its capacity when an append finds it full, before storing the new item. It halves its capacity right after any removal that leaves it exactly **half** full. Every resize copies all the items that are in the array.

          It is now full, with @{n} items. A program appends one item and removes it again, and does this @{m} times in all. How many item copies do the resizes make?
        number:
          answer: 2 * n * m
          slips:
            - value: n
              why: That lets the first doubling serve all the later appends. Each removal gives the spare room away again.
            - value: n * m
              why: That counts only the doublings. Moving to a smaller array copies every item too.
            - value: (2 * n + 1) * m
              why: That copies the extra item in one resize of each round. It is stored after the doubling and gone before the halving.
        run:
          python: |
            size = cap = @{n}
            copies = 0
            for _ in range(@{m}):
                if size == cap: cap, copies = 2 * cap, copies + size
                size += 1
                size -= 1
                if 2 * size == cap: cap, copies = cap // 2, copies + size
            print(copies)
        steps:
          - title: Trace one append and one removal
            text: |
              The append copies @{n} items into @{2 * n} slots. The removal brings the size back to @{n}, which is half of that, so @{n} items are copied into @{n} slots.
          - title: Compare the state with the starting one
            text: |
              The array is full again, so every round repeats both resizes.
              $$@{m} \times (@{n} + @{n}) = @{2 * n * m}$$
          - title: See what a lower threshold would change
            text: |
              If it shrank only when a quarter full, the array would keep its @{2 * n} slots. The same operations would make just @{n} copies.
        takeaway: Leave a gap between the thresholds for growing and shrinking, or alternating operations can each take linear time.
