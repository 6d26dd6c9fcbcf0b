skills:
  - Move between parents and children by index in an array heap
  - Test the heap property and reason from it
  - Trace the upward swaps of an insertion
  - Trace the downward swaps after the root is removed
  - Build a heap bottom-up and bound the work
  - Keep the best values of a stream in a bounded heap
lessons:
  - id: a-tree-in-an-array
    title: A Tree in an Array
    cards:
      - title: Indexes in place of pointers
        text: |
          A **binary heap** is a **complete** binary tree. Every level is full except perhaps the last, which fills from the left. So it can be stored level by level in an array with no gaps. This tree is `[1, 5, 2, 8, 6, 4]`.

          With the root at index 0, the children of index $k$ are at $2k + 1$ and $2k + 2$, if the array is that long. Its parent is at $\lfloor (k - 1)/2 \rfloor$. The 5 at index 1 has its children at indexes 3 and 4.
        figures:
          - alt: The root 1 has children 5 and 2. The 5 has children 8 and 6, and the 2 has a left child 4.
            graph: |
              graph {
                tree=binary
                1 -- 5; 1 -- 2; 5 -- 8; 5 -- 6; 2 -- 4
              }
      - title: Order runs only up and down
        text: |
          In a **min-heap**, every key is less than or equal to the keys of its children, so the root holds the minimum. A **max-heap** reverses this. Either makes a **priority queue**, which always serves its most urgent item next.

          The rule orders each path from the root, but says nothing about siblings or cousins. In the min-heap `[1, 5, 2, 8, 6, 4]`, the 4 is deeper than the 5. That is allowed, because its own ancestors are 2 and 1.
    problems:
      - id: relatives-by-index
        title: The relatives of one index
        skill: 1
        variants:
          - {k: 10}
          - {k: 14}
        prompt: |
          A binary heap of 40 keys is stored in an array with its root at index 0. Match each relative of the node at index @{k} to its index.
        match:
          - left: Its parent
            right: '@{k / 2 - 1}'
            why: The children of index @{k / 2 - 1} are at @{k - 1} and @{k}.
          - left: Its sibling
            right: '@{k - 1}'
            why: A node at an even index is a right child, so its sibling is just before it.
          - left: Its left child
            right: '@{2 * k + 1}'
            why: Doubling @{k} and adding 1 gives this index.
          - left: Its sibling's right child
            right: '@{2 * k}'
            why: Doubling @{k - 1} and adding 2 gives this index.
        run:
          python: |
            later = iter(range(1, 99))
            kids = [(next(later), next(later)) for _ in range(40)]
            p = next(j for j in range(40) if @{k} in kids[j])
            sibling = sum(kids[p]) - @{k}
            print(p, sibling, kids[@{k}][0], kids[sibling][1], sep="\n")
        steps:
          - title: Go up one level
            text: |
              Children are found by doubling and adding 1 or 2. To undo that, subtract 1, halve and round down.
              $$\left\lfloor \frac{@{k} - 1}{2} \right\rfloor = @{k / 2 - 1}$$
          - title: Come back down the other side
            text: |
              That parent's children are at @{k - 1} and @{k}, so the sibling is at @{k - 1}. Index @{k + 1} has a different parent.
          - title: Go down from both siblings
            text: |
              The left child of @{k} is at $2 \times @{k} + 1 = @{2 * k + 1}$. The right child of @{k - 1} is just before it, at $2 \times @{k - 1} + 2 = @{2 * k}$.
        takeaway: With the root at index 0, left children have odd indexes and right children have even ones.
      - id: which-array-is-a-heap
        title: Spotting a min-heap
        skill: 2
        prompt: |
          Each array stores a complete binary tree level by level, with the root at index 0. Which one is a min-heap?
        choice:
          right: '`[2, 7, 3, 9, 8, 5, 4]`'
          wrong:
            - text: '`[2, 3, 7, 4, 5, 6, 9]`'
              why: The left subtree is fine, but the 7 at index 2 is the parent of the 6 at index 5.
            - text: '`[2, 5, 3, 6, 4, 7, 8]`'
              why: That would work if the 4 at index 4 were a child of index 2. Its parent is the 5 at index 1.
            - text: '`[2, 4, 6, 7, 8, 9, 5]`'
              why: Every left child is large enough, but the 6 at index 2 has the smaller right child 5.
        run:
          python: |
            from heapq import heapify
            for a in [[2, 7, 3, 9, 8, 5, 4], [2, 3, 7, 4, 5, 6, 9], [2, 5, 3, 6, 4, 7, 8], [2, 4, 6, 7, 8, 9, 5]]:
                b = a[:]
                heapify(b)
                if a == b: print(a)
        steps:
          - title: List the pairs that must be compared
            text: |
              Index 0 is the parent of 1 and 2, index 1 of 3 and 4, and index 2 of 5 and 6. Neighbors in the array need not be in order.
          - title: Reject any array with a parent larger than its child
            text: |
              One bad pair is enough. Three of the arrays have one: 7 over 6, 5 over 4, and 6 over 5.
          - title: Confirm every pair in the array that remains
            text: |
              In `[2, 7, 3, 9, 8, 5, 4]`, the keys rise along every path, although the array looks the least sorted.
            figures:
              - alt: The root 2 has children 7 and 3. The 7 has children 9 and 8, and the 3 has children 5 and 4.
                graph: |
                  graph {
                    tree=binary
                    2 -- 7; 2 -- 3; 7 -- 9; 7 -- 8; 3 -- 5; 3 -- 4
                  }
        takeaway: Test a heap by comparing each key with its parent, not with its neighbor in the array.
      - id: values-for-a-slot
        title: The values that fit one slot
        skill: 2
        variants:
          - {r: 4, a: 9, b: 15, c: 11, u: 21, v: 18}
          - {r: 10, a: 12, b: 14, c: 30, u: 19, v: 26}
          - {r: 7, a: 20, b: 25, c: 22, u: 40, v: 33}
        prompt: |
          This array is a min-heap with its root at index 0. Equal keys are allowed.

          ```
          [@{r}, @{a}, x, @{b}, @{c}, @{u}, @{v}]
          ```

          How many different integers could `x` be?
        number:
          answer: min(u, v) - r + 1
          slips:
            - value: max(u, v) - r + 1
              why: That keeps `x` at or below only its larger child. It must not exceed either child.
            - value: b - a + 1
              why: That fits `x` between its neighbors in the array, but neither of them is its parent or its child.
            - value: min(u, v) - r - 1
              why: That leaves out @{r} and @{min(u, v)}. A key may equal its parent or its child.
        run:
          python: |
            count = 0
            for x in range(-50, 100):
                a = [@{r}, @{a}, x, @{b}, @{c}, @{u}, @{v}]
                count += all(a[(j - 1) // 2] <= a[j] for j in range(1, 7))
            print(count)
        steps:
          - title: Find the keys that are linked to the slot
            text: |
              `x` is at index 2. Its parent is the @{r} at index 0, and its children are the @{u} and the @{v} at indexes 5 and 6.
          - title: Turn them into limits
            text: |
              It must be at least its parent and at most each child. The smaller child sets the tighter limit.
              $$@{r} \le x \le @{min(u, v)}$$
          - title: Count the integers, including both ends
            text: |
              Ties are allowed, so there are $@{min(u, v)} - @{r} + 1 = @{min(u, v) - r + 1}$ values.
        takeaway: A key in a min-heap is limited only by its parent and its smaller child.
      - id: size-of-a-subtree
        title: The size of one subtree
        skill: 1
        kind: chain
        variants:
          - {n: 50, k: 2}
          - {n: 70, k: 3}
          - {n: 90, k: 4}
        let:
          last: n - (16 * k + 15)
        prompt: |
          A binary heap of @{n} keys is stored in an array with its root at index 0. How many keys are in the subtree whose top is at index @{k}, including that key itself?
        number:
          answer: 15 + last
          slips:
            - value: '31'
              why: That fills the subtree's bottom level, but the array ends partway through it.
            - value: '15'
              why: That counts only the full levels. The heap's partly filled last level reaches into this subtree.
            - value: 16 + last
              why: That includes index @{n}. With @{n} keys, the last index is @{n - 1}.
        run:
          python: |
            def inside(j): return j == @{k} or j > 0 and inside((j - 1) // 2)
            print(sum(inside(j) for j in range(@{n})))
        steps:
          - title: Follow the two edges of the subtree downward
            text: |
              On each level, its nodes have consecutive indexes. The left end goes from $j$ to $2j + 1$, and the right end from $j$ to $2j + 2$.

              | From | To | Slots |
              |---|---|---|
              | @{k} | @{k} | 1 |
              | @{2 * k + 1} | @{2 * k + 2} | 2 |
              | @{4 * k + 3} | @{4 * k + 6} | 4 |
              | @{8 * k + 7} | @{8 * k + 14} | 8 |
              | @{16 * k + 15} | @{16 * k + 30} | 16 |
          - title: Cut the last range at the end of the array
            text: |
              The last index is @{n - 1}, so the bottom level has only $@{n - 1} - @{16 * k + 15} + 1 = @{last}$ keys.
          - title: Add the levels
            text: |
              The four levels above it lie wholly inside the array.
              $$1 + 2 + 4 + 8 + @{last} = @{15 + last}$$
        takeaway: A subtree of a heap occupies one run of indexes on each level, and only the last run can be cut short.
      - id: places-for-a-rank
        title: Where a small key can hide
        skill: 2
        kind: chain
        variants:
          - {k: 3}
          - {k: 4}
          - {k: 5}
        prompt: |
          A binary min-heap holds 63 distinct keys in an array. Over all such heaps, at how many different indexes can the @{ordinal(k)} smallest key be found?
        number:
          answer: 2^k - 2
          slips:
            - value: 2^(k - 1)
              why: That counts only the deepest level that it can reach. It can be higher, with smaller keys in another branch.
            - value: 2^k - 1
              why: That includes the root, which always holds the very smallest key.
            - value: '1'
              why: That treats the array as sorted. A heap fixes only the position of its minimum.
        run:
          python: |
            def places(free, rank):
                if rank == @{k}: return free
                return set().union(*(places(free - {j} | {2 * j + 1, 2 * j + 2}, rank + 1) for j in free))
            print(sum(j < 63 for j in places({0}, 1)))
        steps:
          - title: Limit the key's depth by counting its ancestors
            text: |
              All its ancestors are smaller than it, and only @{k - 1} keys are smaller. So its depth is at most @{k - 1}. It is not the minimum, so its depth is at least 1.
          - title: Check that every such position is possible
            text: |
              Put the smallest keys along the path to the chosen position. Any smaller keys left over can go at the top of the root's other subtree, with larger keys filling the rest.
          - title: Count the positions on those levels
            text: |
              Depths 0 to @{k - 1} hold $2^@{k} - 1 = @{2^k - 1}$ positions. Leaving out the root gives @{2^k - 2}.
        takeaway: A key's rank limits how deep it can be in a heap, but it does not say which branch holds it.
  - id: inserting-and-removing
    title: Inserting and Removing
    cards:
      - title: Insert at the end and sift up
        text: |
          To keep the tree complete, a new key goes at the **end** of the array. Then it **sifts up**. In a min-heap, it swaps with its parent for as long as it is smaller than that parent.

          Insert 2 into `[3, 6, 5]`. It starts at index 3 and swaps with the 6 at index 1. Then it swaps with the 3 at index 0, giving `[2, 3, 5, 6]`. Only one path changes, so an insertion takes $O(\log n)$ time.
      - title: Remove the root and sift down
        text: |
          To remove the root, move the **last** key into its place. Then that key **sifts down**. In a min-heap, it swaps with its **smaller** child for as long as that child is less than it. The other child would not do, since the promoted key must sit above its old sibling.

          From `[1, 4, 2, 7]`, moving the 7 gives `[7, 4, 2]`, and one swap gives `[2, 4, 7]`. A max-heap reverses every comparison, so it promotes the larger child.
    problems:
      - id: one-insertion
        title: The array after one insertion
        skill: 3
        variants:
          - {A: [2, 5, 3, 8, 6, 9, 7, 4]}
          - {A: [1, 4, 6, 7, 5, 8, 9, 3]}
        prompt: |
          This min-heap is stored as `@{A[1:7]}`. The key @{A[8]} is added at the end and sifted up. What is the array afterward?
        figures:
          - alt: The root @{A[1]} has children @{A[2]} and @{A[3]}. The @{A[2]} has children @{A[4]} and @{A[5]}, and the @{A[3]} has children @{A[6]} and @{A[7]}.
            graph: |
              graph {
                tree=binary
                @{A[1]} -- @{A[2]}; @{A[1]} -- @{A[3]}; @{A[2]} -- @{A[4]}; @{A[2]} -- @{A[5]}; @{A[3]} -- @{A[6]}; @{A[3]} -- @{A[7]}
              }
        choice:
          right: '`@{A[[1, 8, 3, 2, 5, 6, 7, 4]]}`'
          wrong:
            - text: '`@{A[[1, 2, 3, 8, 5, 6, 7, 4]]}`'
              why: That stops after one swap, but the @{A[8]} is also smaller than its next parent, @{A[2]}.
            - text: '`@{A[[1, 8, 3, 4, 5, 6, 7, 2]]}`'
              why: That swaps the new key straight into its final place, which drops the @{A[2]} below the @{A[4]}.
            - text: '`@{A[[1, 8, 2, 3, 4, 5, 6, 7]]}`'
              why: That shifts the array to make room at index 1. Only the keys on one path of the tree move.
        run:
          python: |
            from heapq import heappush
            a = @{A[1:7]}
            heappush(a, @{A[8]})
            print(a)
        steps:
          - title: Find the new key's place in the tree
            text: |
              The three levels are full, so index 7 starts a new one as the left child of the @{A[4]}. Its ancestors are at indexes 3, 1 and 0.
          - title: Swap while the parent is larger
            text: |
              @{A[8]} is less than @{A[4]}, so they swap. It is also less than @{A[2]}, so it moves up again, to index 1.
          - title: Stop below a smaller parent
            text: |
              The root, @{A[1]}, is smaller. The two keys that were passed have each dropped one level, giving `@{A[[1, 8, 3, 2, 5, 6, 7, 4]]}`.
        takeaway: Sifting up slides a new key into sorted position along its own path to the root.
      - id: remove-the-maximum
        title: The array after the root is removed
        skill: 4
        variants:
          - {A: [9, 6, 8, 2, 5, 7, 4, 1]}
          - {A: [20, 14, 17, 8, 3, 12, 10, 5]}
        prompt: |
          This **max-heap** is stored as `@{A}`. Its maximum is removed by moving the last key to the root and sifting it down. What is the array afterward?
        figures:
          - alt: The root @{A[1]} has children @{A[2]} and @{A[3]}. The @{A[2]} has children @{A[4]} and @{A[5]}, and the @{A[3]} has children @{A[6]} and @{A[7]}. The @{A[4]} has a left child @{A[8]}.
            graph: |
              graph {
                tree=binary
                @{A[1]} -- @{A[2]}; @{A[1]} -- @{A[3]}; @{A[2]} -- @{A[4]}; @{A[2]} -- @{A[5]}; @{A[3]} -- @{A[6]}; @{A[3]} -- @{A[7]}; @{A[4]} -- @{A[8]}
              }
        choice:
          right: '`@{A[[3, 2, 6, 4, 5, 8, 7]]}`'
          wrong:
            - text: '`@{A[[2, 4, 3, 8, 5, 6, 7]]}`'
              why: That always swaps with the left child, which puts the @{A[2]} above the larger @{A[3]}.
            - text: '`@{A[[3, 2, 8, 4, 5, 6, 7]]}`'
              why: That stops after one swap, but the @{A[8]} is still smaller than its new children.
            - text: '`@{A[[3, 2, 7, 4, 5, 6, 8]]}`'
              why: That keeps going right after the first swap. The children must be compared afresh, and @{A[6]} is the larger.
        run:
          python: |
            from heapq import heappop
            a = [-k for k in @{A}]
            heappop(a)
            print([-k for k in a])
        steps:
          - title: Fill the root without leaving a gap
            text: |
              Only the last slot can be given up if the tree is to stay complete. Moving its key gives `@{A[[8, 2, 3, 4, 5, 6, 7]]}`.
          - title: Promote the child that can sit above the other
            text: |
              The children are @{A[2]} and @{A[3]}. In a max-heap that must be the larger, so the @{A[8]} swaps with the @{A[3]} and lands at index 2.
          - title: Repeat from the new position
            text: |
              Its children are now @{A[6]} and @{A[7]}. It swaps with the @{A[6]} and becomes a leaf, giving `@{A[[3, 2, 6, 4, 5, 8, 7]]}`.
        takeaway: At every level of a sift down, compare the two children before choosing which one to promote.
      - id: swaps-for-seven-insertions
        title: The swaps in a run of insertions
        skill: 3
        variants:
          - {K: [9, 7, 8, 4, 6, 2, 5], S: [0, 1, 0, 2, 1, 2, 0], H: ['7, 9, 8', '4, 7, 8, 9', '4, 6, 8, 9, 7', '2, 6, 4, 9, 7, 8', '2, 6, 4, 9, 7, 8, 5']}
          - {K: [5, 8, 3, 6, 2, 9, 7], S: [0, 0, 1, 1, 2, 0, 0], H: ['3, 8, 5', '3, 6, 5, 8', '2, 3, 5, 8, 6', '2, 3, 5, 8, 6, 9', '2, 3, 5, 8, 6, 9, 7']}
          - {K: [8, 6, 5, 7, 3, 4, 1], S: [0, 1, 1, 1, 2, 1, 2], H: ['5, 8, 6', '5, 7, 6, 8', '3, 5, 6, 8, 7', '3, 5, 4, 8, 7, 6', '1, 5, 3, 8, 7, 6, 4']}
        prompt: |
          The keys @{K} are inserted in that order into an empty binary min-heap. Each is added at the end of the array and sifted up. How many swaps are made in all?
        number:
          answer: sum(S)
          slips:
            - value: count(filter(S, "x > 0"))
              why: That counts the insertions that need a swap. A key that climbs two levels makes two swaps.
            - value: '10'
              why: That sends every key all the way to the root. A key stops as soon as its parent is smaller.
        run:
          python: |
            from heapq import heappush
            a, swaps, states = [], [], []
            for k in @{K}:
                heappush(a, k)
                swaps.append(len(a).bit_length() - (a.index(k) + 1).bit_length())
                states.append(str(a)[1:-1])
            assert swaps == @{S} and states[2:] == @{H}
            print(sum(swaps))
        steps:
          - title: Fill the top two levels
            text: |
              The second and third keys are each compared with the root as it is then. After @{plural(S[2] + S[3], "swap")}, the array is `[@{H[1]}]`.
          - title: Sift each later key up its own path
            text: |
              Indexes 3 and 4 climb through index 1, while indexes 5 and 6 climb through index 2.

              | Key | Swaps | Array afterward |
              |---|---|---|
              | @{K[4]} | @{S[4]} | @{H[2]} |
              | @{K[5]} | @{S[5]} | @{H[3]} |
              | @{K[6]} | @{S[6]} | @{H[4]} |
              | @{K[7]} | @{S[7]} | @{H[5]} |
          - title: Total the swaps
            text: |
              Include those made for the top two levels.
              $$@{S[2] + S[3]} + @{S[4]} + @{S[5]} + @{S[6]} + @{S[7]} = @{sum(S)}$$
        takeaway: An insertion makes one swap for each ancestor that is larger than the new key.
      - id: two-removals
        title: Where keys are after two removals
        skill: 4
        kind: chain
        prompt: |
          This min-heap is stored level by level, with its root at index 0. The minimum is removed **twice**, each time by moving the last key to the root and sifting it down. Match each key to its final index.
        figures:
          - alt: Level by level, the heap holds 11; then 24 and 15; then 36, 28, 30 and 52; then 47, 40 and 33.
            graph: |
              graph {
                tree=binary
                11 -- 24; 11 -- 15; 24 -- 36; 24 -- 28; 15 -- 30; 15 -- 52; 36 -- 47; 36 -- 40; 28 -- 33
              }
        match:
          - left: Key 28
            right: Index 1
            why: It is promoted in the second removal, as the smaller child below index 1.
          - left: Key 30
            right: Index 2
            why: It is promoted in the first removal, and then loses to 24 in the second.
          - left: Key 33
            right: Index 5
            why: It is the first key moved to the root, and it sinks past 15 and 30.
          - left: Key 40
            right: Index 4
            why: It is the second key moved to the root, and it sinks past 24 and 28.
        run:
          python: |
            from heapq import heappop
            a = [11, 24, 15, 36, 28, 30, 52, 47, 40, 33]
            heappop(a)
            heappop(a)
            for k in [28, 30, 33, 40]: print("Index", a.index(k))
        steps:
          - title: Sift down the key from the end of the bottom level
            text: |
              That key is 33. From the root it swaps with 15 and then with 30, the smaller child each time, and stops at index 5.
          - title: Find the new last key and repeat
            text: |
              The bottom level now ends with 40. The root's children are 24 and 30, so this time the key sinks to the left, past 24 and then 28.
            figures:
              - alt: Level by level, the heap holds 24; then 28 and 30; then 36, 40, 33 and 52; then 47.
                graph: |
                  graph {
                    tree=binary
                    24 -- 28; 24 -- 30; 28 -- 36; 28 -- 40; 30 -- 33; 30 -- 52; 36 -- 47
                  }
          - title: Number the keys level by level
            text: |
              From index 0, the array holds 24, 28, 30, 36, 40, 33, 52, 47.
        takeaway: The path of a sift down depends on the children that it meets, not on where the moved key came from.
      - id: which-key-came-last
        title: Undoing an insertion
        skill: 3
        kind: chain
        variants:
          - {p: 14, q: 9, u: 25, key: three, top: 'the root would have been 14, above the smaller 9', list: '22, 18 or 14'}
          - {p: 9, q: 14, u: 16, key: two, top: '18 would have been above the smaller 16', list: '22 or 18'}
          - {p: 9, q: 14, u: 25, key: four, top: 'the root would have been 9, above 18 and 14, which is a heap too', list: '22, 18, 9 or 5'}
        prompt: |
          This min-heap has just been produced by inserting one key into a valid min-heap of nine keys. The key was added at the end and sifted up. Which is the full list of keys that it could have been?
        figures:
          - alt: The root 5 has children @{p} and @{q}. The @{p} has children @{u} and 18, and @{q} has children 20 and 30. The @{u} has children 31 and 27, and 18 has a left child 22.
            graph: |
              graph {
                tree=binary
                5 -- @{p}; 5 -- @{q}; @{p} -- @{u}; @{p} -- 18; @{q} -- 20; @{q} -- 30; @{u} -- 31; @{u} -- 27; 18 -- 22
              }
        choice:
          pick: key
          options:
            - id: one
              text: 22 only
              why: The new key need not stay in the last slot. Inserting 18 would have pushed 22 down into it.
            - id: two
              text: 22 or 18
              why: That allows only one swap. Before two swaps, 18 would have been above @{u} and 22, which is a valid heap.
            - id: three
              text: 22, 18 or @{p}
              why: '@{key == "two" ? "Being on the path is not enough. Before 9 arrived, 18 would have been the parent of the smaller 16." : "A new minimum climbs all the way to the root. Without the 5, the 9 would have been a valid root."}'
            - id: four
              text: 22, 18, @{p} or 5
              why: That accepts every key on the path without checking the earlier heap. Before 5 arrived, @{top}.
        run:
          python: |
            from heapq import heappush
            from itertools import permutations
            now, found = [5, @{p}, @{q}, @{u}, 18, 20, 30, 31, 27, 22], set()
            for keys in permutations([5, @{p}, 18, 22]):
                a = now[:9]
                a[0], a[1], a[4], new = keys
                if all(a[(j - 1) // 2] < a[j] for j in range(1, 9)):
                    heappush(a, new)
                    if a == now: found.add(new)
            assert found == set([22, 18, @{p}, 5][:len(found)])
            print(["one", "two", "three", "four"][len(found) - 1])
        steps:
          - title: Find the only path that an insertion can change
            text: |
              The new key started in the last slot and could only climb. So it is one of 22, 18, @{p} and 5.
          - title: Undo the two shortest climbs
            text: |
              To undo an insertion, remove the key and move those below it on the path up one level. Removing 22 or 18 leaves the other as a leaf under @{p}, which is a valid heap.
          - title: Undo a climb of two levels
            text: |
              Removing @{p} moves 18 up above its sibling @{u}. @{key == "two" ? "That breaks the heap property, so it cannot have been the earlier state." : "It is the smaller of the two, so that state is valid as well."}
          - title: Undo a climb to the root
            text: |
              Without the 5, @{top}. So the new key was @{list}.
        takeaway: To run a heap operation backward, reverse its moves and then check that the earlier state was itself a heap.
  - id: building-and-using-heaps
    title: Building and Using Heaps
    cards:
      - title: Build from the bottom up
        text: |
          Each leaf is already a heap. To turn a whole array into one, **sift down** each key that has a child, starting with the last such index and working back to the root. Both subtrees of a key are then heaps by the time its turn comes.

          For a min-heap from `[7, 5, 6, 1]`, index 1 goes first and gives `[7, 1, 6, 5]`. Then the 7 sinks two levels, giving `[1, 5, 6, 7]`.

          A key can sink no further than its height, and most nodes are near the bottom. The total time is only $O(n)$.
      - title: Keep the best few of a stream
        text: |
          To track the $k$ largest values of a long stream, store only $k$ of them, in a **min-heap**. Its root is the weakest value kept, the one that a newcomer must beat.

          Once the heap is full, discard any value that is not above the root. Otherwise, put it in the root's place and sift it down.

          With $k = 2$ and the stream 6, 9, 4, 8, the 4 is discarded and the 8 replaces the 6. The root, 8, is the second largest so far.
    problems:
      - id: bottom-up-result
        title: Turning an array into a heap
        skill: 5
        variants:
          - {A: [9, 6, 8, 2, 5, 3, 7]}
          - {A: [8, 5, 7, 1, 4, 2, 6]}
        prompt: |
          The array `@{A}` is made into a binary min-heap by the bottom-up method, which sifts keys down. The root is at index 0. What is the result?
        choice:
          right: '`@{A[[4, 5, 6, 2, 1, 3, 7]]}`'
          wrong:
            - text: '`@{A[[4, 1, 6, 2, 5, 3, 7]]}`'
              why: That gives the @{A[1]} only one swap. It must keep sinking while it has a smaller child.
            - text: '`@{A[[2, 4, 6, 1, 5, 3, 7]]}`'
              why: That starts at the root, before its subtrees are heaps, so the @{A[4]} never reaches the top.
            - text: '`@{A[[4, 5, 6, 1, 2, 3, 7]]}`'
              why: That is a valid heap, but it comes from inserting the keys one at a time and sifting them up.
        run:
          python: |
            from heapq import heapify, heappush
            a, b = @{A}, []
            for k in a: heappush(b, k)
            assert b == @{A[[4, 5, 6, 1, 2, 3, 7]]}
            heapify(a)
            print(a)
        steps:
          - title: Start at the last key that has children
            text: |
              Indexes 3 to 6 are leaves, so begin at index 2. The @{A[3]} swaps with its smaller child, @{A[6]}.
          - title: Step back one index
            text: |
              At index 1, the @{A[2]} swaps with the @{A[4]}. Both subtrees of the root are now heaps: `@{A[[1, 4, 6, 2, 5, 3, 7]]}`.
          - title: Sink the root as far as it must go
            text: |
              The @{A[1]} swaps with the @{A[4]}. Its children are then @{A[2]} and @{A[5]}, so it swaps with the @{A[5]}, giving `@{A[[4, 5, 6, 2, 1, 3, 7]]}`.
        takeaway: Bottom-up building visits the parents from last to first and lets each key sink all the way.
      - id: root-replacements
        title: How often the top three change
        skill: 6
        variants:
          - {K: [12, 5, 9, 7, 15, 3, 10, 8, 20], R: [5, 7, 9, 9, 10, 10], wins: [7, 15, 10, 20], stay: 2}
          - {K: [8, 14, 6, 11, 7, 13, 9, 20, 10], R: [6, 8, 8, 11, 11, 13], wins: [11, 13, 20], stay: 2}
          - {K: [4, 10, 2, 6, 9, 5, 12, 11, 15], R: [2, 4, 6, 6, 9, 10], wins: [6, 9, 12, 11, 15], stay: 3}
        prompt: |
          A min-heap tracks the three largest values of a stream. The first three values fill it. Each later value that is larger than the root replaces the root and is sifted down, and any other value is discarded.

          How many replacements does the stream @{K} cause?
        number:
          answer: count(wins)
          slips:
            - value: count(filter(K[4:9], f(x) = x > R[1]))
              why: That compares every value with the original root, @{R[1]}. The root rises with each replacement.
            - value: stay
              why: That counts only the newcomers that survive to the end. Others get in and are pushed out later.
        run:
          python: |
            from heapq import heapreplace
            stream = @{K}
            heap, roots, wins = sorted(stream[:3]), [], []
            for k in stream[3:]:
                roots.append(heap[0])
                if k > heap[0]:
                    heapreplace(heap, k)
                    wins.append(k)
            assert roots == @{R} and wins == @{wins}
            print(len(wins))
        steps:
          - title: Find the bar that the fourth value must clear
            text: |
              The heap starts with @{K[1:3]}. Its root is the least of them, @{R[1]}.
          - title: Update the bar after each replacement
            text: |
              The new root is the least of the three values kept, which need not be the newcomer.

              | Value | Root that it meets |
              |---|---|
              | @{K[4]} | @{R[1]} |
              | @{K[5]} | @{R[2]} |
              | @{K[6]} | @{R[3]} |
              | @{K[7]} | @{R[4]} |
              | @{K[8]} | @{R[5]} |
              | @{K[9]} | @{R[6]} |
          - title: Count the values that beat their root
            text: |
              They are @{wins}, so there are @{count(wins)} replacements.
        takeaway: The root of a bounded min-heap is an entry bar that only ever rises.
      - id: heap-for-the-fastest
        title: Keeping the shortest times
        skill: 6
        prompt: |
          Millions of lap times arrive one by one, and you want the ten **smallest**. You put the first ten into a heap, and it never holds more. Which heap and which rule for each later time will work?
        choice:
          right: Max-heap; a time below the root replaces it
          wrong:
            - text: Min-heap; a time below the root replaces it
              why: That throws out the best time so far, and it ignores a new time that would rank second.
            - text: Min-heap; a time above the root replaces it
              why: That keeps evicting the smallest time, so it ends with the ten largest.
            - text: Max-heap; a time above the root replaces it
              why: The right time is at the root, but this replaces it only with a worse one.
        run:
          python: |
            times = [k * 37 % 101 for k in range(1, 101)]
            for kind, root in [("Max", max), ("Min", min)]:
                for side in ["below", "above"]:
                    kept = times[:10]
                    for t in times[10:]:
                        if (t < root(kept)) == (side == "below"): kept[kept.index(root(kept))] = t
                    if sorted(kept) == sorted(times)[:10]: print(f"{kind}-heap; a time {side} the root replaces it")
        steps:
          - title: Decide which stored time may have to leave
            text: |
              When a better time arrives, the one that drops out of the best ten is the largest of them.
          - title: Put that time where it is cheap to reach
            text: |
              A heap gives quick access only to its root. To have the largest stored time there, it must be a max-heap.
          - title: Set the test for getting in
            text: |
              A new time belongs in the best ten when it is below that root. Any other time already has ten that are at least as good.
        takeaway: Choose a bounded heap so that its root is the item that you would discard next.
      - id: heap-after-a-stream
        title: The array of a bounded heap
        skill: 6
        kind: chain
        prompt: |
          The min-heap `[10, 20, 15, 40, 30]`, with its root at index 0, holds the five highest scores so far. A new score that is above the root overwrites it and is sifted down. Any other score is discarded.

          The scores 35, 12, 50, 18 and 60 arrive in that order. Arrange the final array, starting from index 0.
        order:
          - text: '30'
            why: It is the least of the five scores kept, so it is the root.
          - text: '40'
            why: It is promoted to index 1 as the 60 sinks past it.
          - text: '35'
            why: It sank to index 2 when it arrived, and both later sifts went down the other side.
          - text: '60'
            why: It ends at index 3, where the 40 used to be.
          - text: '50'
            why: It sank to index 4, where the 30 used to be, and stayed there.
        run:
          python: |
            from heapq import heappushpop
            a = [10, 20, 15, 40, 30]
            for k in [35, 12, 50, 18, 60]: heappushpop(a, k)
            print(*a, sep="\n")
        steps:
          - title: Test the first two scores against the root in turn
            text: |
              35 overwrites 10 and swaps with the smaller child, 15, giving `[15, 20, 35, 40, 30]`. The root is now above 12, so 12 is discarded.
          - title: Do the same for the next two
            text: |
              50 overwrites 15 and sinks past 20 and 30, giving `[20, 30, 35, 40, 50]`. Then 18 is discarded.
          - title: Sift the last score down
            text: |
              60 overwrites 20 and sinks past 30 and 40. The array is `[30, 40, 35, 60, 50]`.
        takeaway: A bounded heap holds the right values, but only its root is sure to be in sorted position.
      - id: most-swaps-to-build
        title: The worst case of a bottom-up build
        skill: 5
        kind: chain
        variants:
          - {n: 20}
          - {n: 27}
          - {n: 31}
        let:
          C: floor(n ./ [2, 4, 8, 16])
        prompt: |
          An array of @{n} distinct keys is made into a binary heap bottom-up, by sifting down each key that has a child, from the last such key back to the root. What is the greatest number of swaps that this can take?
        number:
          answer: sum(C)
          slips:
            - value: C[1]
              why: That allows one swap for each parent. A key that starts higher up can sink through several levels.
            - value: sumOf("floor(log2(x))", 1, n)
              why: That adds the depths of the nodes, which is the worst case for sifting up. Sifting down is limited by their heights.
            - value: 4 * C[1]
              why: That lets every parent sink four levels, but only the root has that many below it.
        run:
          python: |
            n = @{n}
            a = list(range(n))
            # Undo a longest sift at every parent to make a worst-case input.
            for top in range(n // 2):
                j = top
                while 2 * j + 1 < n: j = 2 * j + 1
                while j > top:
                    p = (j - 1) // 2
                    a[j], a[p] = a[p], a[j]
                    j = p
            swaps = 0
            for j in reversed(range(n // 2)):
                while (c := min((k for k in (j, 2 * j + 1, 2 * j + 2) if k < n), key=lambda k: a[k])) != j:
                    a[j], a[c] = a[c], a[j]
                    j, swaps = c, swaps + 1
            print(swaps)
        steps:
          - title: Bound the swaps of a single sift
            text: |
              A key sinks at most to the deepest leaf below it. So a node costs at most its height, and a suitably bad input makes every node cost that much.
          - title: Count the nodes that reach each height
            text: |
              The first $\lfloor @{n}/2 \rfloor = @{C[1]}$ nodes have a child. Those with a grandchild are the parents of these, so halve again, rounding down.

              | Height at least | Nodes |
              |---|---|
              | 1 | @{C[1]} |
              | 2 | @{C[2]} |
              | 3 | @{C[3]} |
              | 4 | @{C[4]} |
          - title: Add up all the heights
            text: |
              A node of height $h$ is counted in exactly $h$ rows, so the column's total is the sum of the heights.
              $$@{C[1]} + @{C[2]} + @{C[3]} + @{C[4]} = @{sum(C)}$$
        takeaway: A bottom-up build makes fewer swaps than there are keys, because only a few keys can sink far.
