skills:
  - Trace insertion sort and count its work by inversions
  - Trace merges and count the comparisons of merge sort
  - Trace and reason about a quicksort partition
  - Follow quickselect to the key of a given rank
  - Trace and cost counting sort and radix sort
  - Choose a sort for its stability, memory and worst case
lessons:
  - id: inserting-and-merging
    title: Inserting and Merging
    cards:
      - title: Grow a sorted prefix
        text: |
          **Insertion sort** takes each key from the second on and compares it with the keys to its left, nearest first. Each larger key **shifts** one place right. It stops at a key that is not larger, or at the start of the array.

          An **inversion** is any pair of keys in which the larger comes earlier. Each shift fixes exactly one, so the shifts equal the inversions.

          In `[5, 2, 4]`, the 2 shifts the 5 and reaches the start. The 4 shifts the 5 and is stopped by the 2. That is two shifts and three comparisons.
      - title: Merge two sorted runs
        text: |
          To **merge** two sorted runs, compare their front keys and move the smaller to the output. When one run is empty, copy the rest of the other with no more comparisons.

          Merging `[1, 6]` and `[4, 7, 9]` compares 1 with 4, 6 with 4, and 6 with 7. The 7 and the 9 are then free.

          **Merge sort** splits an array in half, sorts each half recursively, and merges them. Each of its roughly $\log_2 n$ levels moves all $n$ keys, so it takes $\Theta(n \log n)$ time.
    problems:
      - id: insertion-sort-paused
        title: Insertion sort stopped partway
        skill: 1
        variants:
          - {A: [7, 3, 9, 4, 1, 6]}
          - {A: [6, 4, 8, 5, 2, 7]}
        prompt: |
          Insertion sort is putting `@{A}` into increasing order. What is the array just after the keys that began at indexes 1, 2 and 3 have been inserted? Indexes start at 0.
        choice:
          right: '`@{A[[2, 4, 1, 3, 5, 6]]}`'
          wrong:
            - text: '`@{A[[5, 2, 4, 3, 1, 6]]}`'
              why: That swaps the three smallest keys to the front, as selection sort does. Insertion sort has not yet looked at the @{A[5]}.
            - text: '`@{A[[2, 1, 4, 3, 5, 6]]}`'
              why: That moves the @{A[4]} just one place. It must also pass the @{A[1]}.
            - text: '`@{A[[2, 4, 3, 1, 5, 6]]}`'
              why: That swaps the @{A[4]} directly with the @{A[1]}. The larger keys each shift one place and keep their order.
        run:
          python: |
            a = @{A}
            for j in (1, 2, 3):
                while j and a[j - 1] > a[j]:
                    a[j - 1], a[j] = a[j], a[j - 1]
                    j -= 1
            print(a)
        steps:
          - title: Insert the keys at indexes 1 and 2
            text: |
              The @{A[2]} shifts the @{A[1]} and reaches the start. The @{A[3]} is larger than both and stays, so the prefix is @{A[[2, 1, 3]]}.
          - title: Slide the next key into the prefix
            text: |
              The @{A[4]} shifts the @{A[3]} and the @{A[1]}, and is stopped by the @{A[2]}.
          - title: Leave the rest alone
            text: |
              The @{A[5]} and the @{A[6]} have not been examined, so the array is `@{A[[2, 4, 1, 3, 5, 6]]}`.
        takeaway: Insertion sort's prefix holds the original first keys in order, not the smallest keys of the array.
      - id: comparisons-in-a-merge
        title: Comparisons in one merge
        skill: 2
        variants:
          - {A: [2, 9, 11, 14], B: [5, 6, 17, 20, 23]}
          - {A: [4, 8, 15, 21], B: [1, 10, 12, 25, 30]}
          - {A: [3, 5, 7, 12], B: [9, 13, 16, 18, 22]}
        let:
          rest: filter(B, f(x) = x > A[4])
        prompt: |
          How many comparisons between keys does a standard merge of these two sorted runs make? Once a run is empty, the rest of the other is simply copied.

          ```
          @{A}
          @{B}
          ```
        number:
          answer: 9 - count(rest)
          slips:
            - value: '8'
              why: That is the worst case, in which only one key is left when a run empties. Here @{count(rest)} are left.
            - value: '4'
              why: That counts only the keys of the shorter run. Keys taken from the other run in the meantime cost a comparison too.
        run:
          python: |
            a, b, count = @{A}, @{B}, 0
            while a and b:
                (a if a[0] < b[0] else b).pop(0)
                count += 1
            print(count)
        steps:
          - title: Decide which run empties sooner
            text: |
              Keys leave in increasing order, so the run that ends with @{A[4]} empties before the one that ends with @{B[5]}.
          - title: Find the keys that are copied for free
            text: |
              When @{A[4]} leaves, the other run still holds @{rest}. Those @{count(rest)} keys have nothing left to be compared with.
          - title: Charge one comparison for every other key
            text: |
              Each comparison sends exactly one key to the output, so there are $9 - @{count(rest)} = @{9 - count(rest)}$.
        takeaway: A merge makes one comparison for each key, except for those left over when one run empties.
      - id: shifts-for-two-runs
        title: Sorting evens followed by odds
        skill: 1
        kind: chain
        variants:
          - {m: 10}
          - {m: 25}
          - {m: 16}
        prompt: |
          An array holds the even numbers from 2 to @{2 * m} in increasing order, followed by the odd numbers from 1 to @{2 * m - 1} in increasing order. How many one-place shifts does insertion sort make to put it into increasing order?
        number:
          answer: m * (m + 1) / 2
          slips:
            - value: m^2
              why: That moves every odd number past all the even ones. It passes only those that are larger.
            - value: m * (m - 1) / 2
              why: That is one shift short for each odd number. Even the last one, @{2 * m - 1}, must pass @{2 * m}.
            - value: m * (2 * m - 1)
              why: That counts every pair of keys, which is right only for a reversed array.
        run:
          python: |
            a, shifts = list(range(2, @{2 * m + 1}, 2)) + list(range(1, @{2 * m}, 2)), 0
            for j in range(len(a)):
                while j and a[j - 1] > a[j]:
                    a[j - 1], a[j] = a[j], a[j - 1]
                    j, shifts = j - 1, shifts + 1
            print(shifts)
        steps:
          - title: Decide which pairs can be out of order
            text: |
              Each shift fixes one inversion. Both halves are sorted, so every inversion is an even number followed by a smaller odd one.
          - title: Count them for each odd number
            text: |
              All @{m} even numbers are larger than 1, and @{m - 1} are larger than 3. The count keeps falling, down to just one that is larger than @{2 * m - 1}.
          - title: Add the counts
            text: |
              They are the whole numbers from @{m} down to 1.
              $$\frac{@{m} \times @{m + 1}}{2} = @{m * (m + 1) / 2}$$
        takeaway: Counting inversions gives insertion sort's shifts without tracing the sort.
      - id: whole-merge-sort
        title: Comparisons in a whole merge sort
        skill: 2
        kind: chain
        variants:
          - {A: [5, 2, 8, 6, 1, 7, 3, 4], L: 2, R: 3, F: 7}
          - {A: [4, 3, 1, 2, 8, 5, 7, 6], L: 2, R: 3, F: 4}
          - {A: [7, 4, 8, 6, 2, 5, 3, 1], L: 3, R: 3, F: 5}
        prompt: |
          Merge sort splits `@{A}` into equal halves, down to single keys. Each merge stops comparing as soon as one of its runs is empty. How many comparisons between keys are made in all?
        number:
          answer: 4 + L + R + F
          slips:
            - value: '17'
              why: That is the worst case for eight keys. Here at least one merge has several keys left when a run empties.
            - value: '24'
              why: That counts every key on each of three levels. Those are moves, and the last key of a merge needs no comparison.
            - value: F
              why: That is only the last merge. Sorting the two halves takes comparisons too.
        run:
          python: |
            log = []
            def sort(a):
                if len(a) == 1: return a
                x, y, out = sort(a[:len(a) // 2]), sort(a[len(a) // 2:]), []
                while x and y: out.append((x if x[0] < y[0] else y).pop(0))
                log.append(len(out))
                return out + x + y
            sort(@{A})
            assert log == [1, 1, @{L}, 1, 1, @{R}, @{F}]
            print(sum(log))
        steps:
          - title: Start with the smallest merges
            text: |
              Four merges turn single keys into sorted pairs, with one comparison each.
          - title: Merge the pairs
            text: |
              Count the keys that leave before a run is empty.

              | Run | Run | Comparisons |
              |---|---|---|
              | @{sort(A[1:2])} | @{sort(A[3:4])} | @{L} |
              | @{sort(A[5:6])} | @{sort(A[7:8])} | @{R} |
          - title: Merge the halves and add up
            text: |
              The halves are `@{sort(A[1:4])}` and `@{sort(A[5:8])}`. One empties when the key @{F} leaves, which is after @{F} comparisons.
              $$4 + @{L} + @{R} + @{F} = @{4 + L + R + F}$$
        takeaway: Merge sort always makes the same splits, but its comparisons depend on how the runs interleave.
      - id: one-distant-swap
        title: Repairing one distant swap
        skill: 1
        kind: chain
        variants:
          - {n: 50, p: 10, q: 30}
          - {n: 100, p: 25, q: 60}
          - {n: 40, p: 5, q: 17}
        let:
          g: q - p - 1
          V: 2 * g + 1
        prompt: |
          An array of @{n} distinct keys was in increasing order until the keys at indexes @{p} and @{q} were swapped. Indexes start at 0.

          Insertion sort now sorts it, comparing each key with those to its left until it meets a smaller one. How many **comparisons** between keys does it make?
        number:
          answer: V + n - 1
          slips:
            - value: V
              why: That is the number of shifts. Each inserted key also makes one comparison that stops it.
            - value: q - p + n - 1
              why: That moves only the small key back. Each of the @{g} keys in between must also pass the large key.
            - value: V + n
              why: That counts the inversion between the two swapped keys twice, once for each of them.
        run:
          python: |
            a, count = list(range(@{n})), 0
            a[@{p}], a[@{q}] = a[@{q}], a[@{p}]
            for j in range(1, @{n}):
                while j:
                    count += 1
                    if a[j - 1] < a[j]: break
                    a[j - 1], a[j] = a[j], a[j - 1]
                    j -= 1
            print(count)
        steps:
          - title: Count the inversions that the swap made
            text: |
              The @{g} keys in between are each out of order with both swapped keys. Those two are also out of order with each other.
              $$2 \times @{g} + 1 = @{V}$$
              Each inversion causes one comparison that ends in a shift.
          - title: Count the comparisons that cause no shift
            text: |
              The smallest key is still at index 0, so no key runs off the start. Each of the @{n - 1} inserted keys is stopped by one comparison.
          - title: Add the two kinds
            text: |
              Every comparison either shifts a key or stops one, so the total is $@{V} + @{n - 1} = @{V + n - 1}$.
        takeaway: Insertion sort takes time proportional to the number of keys plus the number of inversions.
  - id: partitioning-and-selecting
    title: Partitioning and Selecting
    cards:
      - title: Split the keys around a pivot
        text: |
          A **partition** compares every other key with a **pivot**, putting smaller keys to its left and larger ones to its right. The pivot is then in its final place. **Quicksort** repeats this on both sides. Even splits take $\Theta(n \log n)$ time, but always leaving one side empty takes $\Theta(n^2)$.

          **Lomuto's** partition uses the last key as the pivot. It scans left to right, swapping each key that is at most the pivot into the next place at the front. Then it swaps the pivot in after them. So `[6, 1, 8, 3]` becomes `[1, 6, 8, 3]` and then `[1, 3, 8, 6]`.
      - title: Follow only one side
        text: |
          **Quickselect** finds the key of **rank** $k$, the $k$th smallest, without a full sort. Suppose that a partition leaves $s$ keys below the pivot.

          - If $k \le s$, seek rank $k$ on the left.
          - If $k = s + 1$, the pivot is the answer.
          - Otherwise, seek rank $k - s - 1$ on the right.

          For rank 4 in `[1, 3, 8, 6]` with the pivot 3, we seek rank 2 in `[8, 6]`. Dropping one side makes the expected time linear when pivots are random.
    problems:
      - id: lomuto-result
        title: The array after one partition
        skill: 3
        variants:
          - {A: [7, 4, 9, 1, 8, 3, 5]}
          - {A: [8, 5, 7, 2, 9, 4, 6]}
        prompt: |
          What does this partition print?

          ```python
          a = @{A}
          pivot, k = a[6], 0
          for j in range(6):
              if a[j] <= pivot:
                  a[k], a[j] = a[j], a[k]
                  k += 1
          a[k], a[6] = a[6], a[k]
          print(a)
          ```
        choice:
          right: '`@{A[[2, 4, 6, 7, 5, 3, 1]]}`'
          wrong:
            - text: '`@{A[[2, 4, 6, 7, 1, 3, 5]]}`'
              why: That keeps the large keys in their original order. The swaps throw them to new places.
            - text: '`@{A[[2, 4, 6, 1, 5, 3, 7]]}`'
              why: That is the array when the loop ends. One more swap puts the pivot between the two groups.
            - text: '`@{A[[2, 4, 6, 7, 1, 5, 3]]}`'
              why: That slides the large keys along to make room for the pivot. It is swapped with the @{A[1]}, which goes to the end.
        run:
          python: prompt
        steps:
          - title: Pick out the keys that trigger a swap
            text: |
              The pivot is @{A[7]}. Only @{A[2]}, @{A[4]} and @{A[6]} pass the test, and they go to indexes 0, 1 and 2.
          - title: Track the keys that they displace
            text: |
              Each swap sends the leftmost large key to where the small key was.

              | Swap | Array afterward |
              |---|---|
              | @{A[2]} and @{A[1]} | @{A[[2, 1, 3, 4, 5, 6, 7]]} |
              | @{A[4]} and @{A[1]} | @{A[[2, 4, 3, 1, 5, 6, 7]]} |
              | @{A[6]} and @{A[3]} | @{A[[2, 4, 6, 1, 5, 3, 7]]} |
          - title: Put the pivot on the boundary
            text: |
              `k` is now 3, so the pivot changes places with the @{A[1]}, giving `@{A[[2, 4, 6, 7, 5, 3, 1]]}`.
        takeaway: A partition puts the pivot in its final place, but it can scramble the order within a side.
      - id: rank-after-three-rounds
        title: The rank that quickselect still seeks
        skill: 4
        variants:
          - {n: 100, k: 60, s: 24, t: 50, u: 19}
          - {n: 80, k: 45, s: 17, t: 40, u: 21}
          - {n: 200, k: 150, s: 89, t: 75, u: 30}
        let:
          r: k - s - 1
        prompt: |
          Quickselect seeks the key of rank @{k} among @{n} distinct keys, where rank 1 is the smallest. Its first three partitions find @{s}, @{t} and @{u} keys below the pivot, each within the part then being searched.

          What is the wanted key's rank within the part that is searched next?
        number:
          answer: r - u - 1
          slips:
            - value: k - s - u
              why: That subtracts only the keys below the pivots. Going right discards the pivot too.
            - value: r - u - 2
              why: That subtracts all three pivots. The second is larger than the wanted key, so it does not affect the rank.
            - value: t - u - 1
              why: That is the number of keys in the remaining part, not the rank within it.
        run:
          python: |
            part = list(range(1, @{n} + 1))
            for below in (@{s}, @{t}, @{u}):
                part = part[:below] if @{k} < part[below] else part[below + 1:]
            print(part.index(@{k}) + 1)
        steps:
          - title: Compare the rank with that of the first pivot
            text: |
              The pivot has rank @{s + 1}, which is too low. Going right discards it and all the keys below it, leaving rank $@{k} - @{s + 1} = @{r}$.
          - title: Use the new rank for the second partition
            text: |
              Rank @{r} lies among the @{t} keys below this pivot. Going left discards only larger keys, so the rank stays @{r}.
          - title: Adjust for the third partition
            text: |
              This pivot has rank @{u + 1}, so we go right again and seek rank $@{r} - @{u + 1} = @{r - u - 1}$.
        takeaway: The rank sought falls by the number of smaller keys discarded, and discarding larger keys leaves it alone.
      - id: which-was-the-pivot
        title: Recovering the pivot
        skill: 3
        variants:
          - {A: [3, 2, 1, 4, 8, 6, 9, 5, 7], p: 4, home: 6, big: 8, small: 5, highs: '3, 4, 8 and 9'}
          - {A: [2, 5, 3, 1, 4, 6, 9, 8, 7], p: 6, home: 3, big: 5, small: 1, highs: '2, 5, 6 and 9'}
          - {A: [2, 1, 3, 7, 5, 4, 9, 6, 8], p: 3, home: 5, big: 7, small: 4, highs: '2, 3, 7 and 9'}
        prompt: |
          Quicksort has just finished its first partition, which put the pivot between the smaller keys and the larger keys. Which key was the pivot?

          ```
          @{A}
          ```
        number:
          answer: p
          slips:
            - value: home
              why: That key is at its sorted position, but that is not enough. The larger @{big} is on its left.
            - value: big
              why: Everything on its left is smaller, but the smaller @{small} is on its right.
        run:
          python: |
            a = @{A}
            print(*[v for j, v in enumerate(a) if max(a[:j + 1]) == v == min(a[j:])])
        steps:
          - title: State what a partition guarantees
            text: |
              Every key left of the pivot is smaller than it, and every key to its right is larger. Nothing is promised about the order within a side.
          - title: Test the left sides in one scan
            text: |
              A candidate must be the largest key seen so far. Those keys are @{highs}.
          - title: Test the right sides of the candidates
            text: |
              Only @{p} has no smaller key after it, so it was the pivot.
        takeaway: A pivot is both the maximum of everything up to it and the minimum of everything from it on.
      - id: quickselect-comparisons
        title: The work of finding a median
        skill: 4
        kind: chain
        variants:
          - {A: [20, 70, 10, 40, 90, 50, 30, 80, 60], B: [70, 40, 90, 50, 30, 80, 60], C: [40, 50, 30, 60], D: [50, 60], K: [3, 3, 1]}
          - {A: [81, 14, 62, 95, 47, 28, 73, 33, 55], B: [14, 62, 47, 28, 73, 33, 55], C: [62, 47, 28, 73, 33, 55], D: [47, 28, 33, 55], K: [5, 4, 4]}
          - {A: [36, 88, 12, 61, 54, 25, 97, 43, 79], B: [88, 61, 54, 97, 43, 79], C: [61, 54, 43, 79], D: [54, 43], K: [2, 2, 2]}
        let:
          T: 8 + count(B) + count(C) + count(D) - 3
        prompt: |
          Quickselect seeks the 5th smallest of the keys @{A}.

          Each round takes the **first** key of its list as the pivot and compares it once with every other key in that list. The smaller and larger keys form new lists, keeping their order. How many comparisons are made in all?
        number:
          answer: T
          slips:
            - value: T + 4
              why: That also compares each of four pivots with itself. A list of $m$ keys takes $m - 1$ comparisons.
            - value: '32'
              why: That compares each of four pivots with all 8 other keys. Discarded keys are never examined again.
        run:
          python: |
            a, k, count, seen = @{A}, 5, 0, []
            while True:
                seen.append((a, k))
                count += len(a) - 1
                low, high = [v for v in a if v < a[0]], [v for v in a if v > a[0]]
                if k == len(low) + 1: break
                a, k = (low, k) if k <= len(low) else (high, k - len(low) - 1)
            assert seen[1:4] == list(zip([@{B}, @{C}, @{D}], @{K}))
            print(count)
        steps:
          - title: Partition around the opening key
            text: |
              Comparing @{A[1]} with the other 8 keys shows that its rank is @{count(filter(A, f(x) = x <= A[1]))}. So rank 5 lies among the @{B[1] > A[1] ? "larger" : "smaller"} keys.
          - title: Follow the side that holds the wanted rank
            text: |
              The rank falls whenever smaller keys are discarded.

              | List | Rank sought |
              |---|---|
              | @{B} | @{K[1]} |
              | @{C} | @{K[2]} |
              | @{D} | @{K[3]} |

              Partitioning the last of these singles out @{median(A)}, the median.
          - title: Add the costs of the rounds
            text: |
              Each costs one less than the length of its list.
              $$8 + @{count(B) - 1} + @{count(C) - 1} + @{count(D) - 1} = @{T}$$
        takeaway: Quickselect pays for each list that it partitions, so it is fast only when its pivots discard many keys.
      - id: quicksort-on-equal-keys
        title: Quicksort when every key is the same
        skill: 3
        kind: chain
        variants:
          - {n: 32}
          - {n: 64}
          - {n: 128}
        prompt: |
          A quicksort picks a **random** pivot and compares it once with every other key in its part. Keys less than or equal to the pivot go to its left, and the rest go to its right. It then sorts both sides, leaving out the pivot.

          How many comparisons does it make on @{n} equal keys?
        number:
          answer: n * (n - 1) / 2
          slips:
            - value: n - 1
              why: That stops after one partition. The sort does not notice that the keys are equal, so it goes on to the left side.
            - value: n * round(log2(n))
              why: That estimates the cost of even splits. With equal keys, no choice of pivot gives an even split.
            - value: n * (n + 1) / 2
              why: That compares each pivot with itself too. A part of $m$ keys takes $m - 1$ comparisons.
        run:
          python: |
            import random
            parts, count = [[7] * @{n}], 0
            while parts:
                a = parts.pop()
                if a:
                    p = a.pop(random.randrange(len(a)))
                    count += len(a)
                    parts += [[v for v in a if v <= p], [v for v in a if v > p]]
            print(count)
        steps:
          - title: See where one partition sends the keys
            text: |
              Whichever pivot is drawn, the other @{n - 1} keys equal it, so they all go left. The right side is empty.
          - title: Follow the sizes of the parts
            text: |
              Each round removes just its pivot. So the rounds cost @{n - 1}, @{n - 2} and so on down to 1.
              $$\frac{@{n - 1} \times @{n}}{2} = @{n * (n - 1) / 2}$$
          - title: Compare with a three-way partition
            text: |
              Setting aside all the keys that equal the pivot would leave both sides empty, and the sort would end after one linear scan.
        takeaway: Random pivots protect quicksort from a bad order, but only careful handling of ties protects it from duplicates.
  - id: counting-and-choosing
    title: Counting Sorts and Choosing a Sort
    cards:
      - title: Place keys without comparing them
        text: |
          A sort is **stable** if records with equal keys keep their order.

          **Counting sort** tallies small integer keys. The block for each key starts after all the smaller keys, and its records fill it in their original order. With $n$ records and $k$ possible keys, it takes $\Theta(n + k)$ time.

          **Radix sort** makes one stable pass for each digit, starting with the **least** significant. For 31, 24, 21, the ones pass gives 31, 21, 24. The tens pass gives 21, 24, 31, and its tie is settled by the pass before.
      - title: No sort wins on every count
        text: |
          These are the standard array versions.

          | Sort | Worst time | Extra space | Stable |
          |---|---|---|---|
          | Insertion | $n^2$ | 1 | yes |
          | Merge | $n \log n$ | $n$ | yes |
          | Heap | $n \log n$ | 1 | no |
          | Quick | $n^2$ | $\log n$ | no |
          | Counting | $n + k$ | $n + k$ | yes |

          Quicksort's space assumes that it recurses only on the smaller side. Insertion sort takes linear time when there are few inversions. Start from the requirement that rules out the most sorts, and then use what you know about the input.
    problems:
      - id: counting-sort-position
        title: Where counting sort puts one record
        skill: 5
        variants:
          - {A: [2, 0, 3, 2, 1, 0, 2, 3, 1], j: 3}
          - {A: [1, 3, 0, 2, 1, 3, 1, 0, 1], j: 4}
          - {A: [3, 1, 3, 0, 2, 1, 0, 3, 2], j: 2}
        let:
          v: A[j + 1]
          less: count(filter(A, f(x) = x < A[j + 1]))
          same: count(filter(A, f(x) = x == A[j + 1]))
        prompt: |
          A stable counting sort puts nine records with these keys into increasing order.

          ```
          @{A}
          ```

          At which index of the output does the record from index @{j} end up? Indexes start at 0.
        number:
          answer: less + 1
          slips:
            - value: less
              why: That is where the block for key @{v} starts. An earlier record with the same key takes that place.
            - value: less + same - 1
              why: That is the end of the block for key @{v}, which belongs to the last record with that key.
        run:
          python: |
            a = @{A}
            print(sorted(range(9), key=lambda j: a[j]).index(@{j}))
        steps:
          - title: Count the records with smaller keys
            text: |
              The record at index @{j} has the key @{v}. There are @{less} smaller keys, which fill indexes 0 to @{less - 1}.
          - title: Mark out the block for its key
            text: |
              The @{same} records with key @{v} come next, at indexes @{less} to @{less + same - 1}.
          - title: Use stability to place it within the block
            text: |
              Exactly one of them comes before it in the input, so it goes to index $@{less} + 1 = @{less + 1}$.
        takeaway: In a stable sort, a record's index is the number of smaller keys plus the number of equal keys before it.
      - id: radix-after-two-passes
        title: Radix sort with one pass to go
        skill: 5
        prompt: |
          A base-10 radix sort, working from the least significant digit, is putting these keys into increasing order.

          ```
          538, 172, 831, 419, 238, 905
          ```

          Arrange them as they stand after **two** passes.
        order:
          - text: '905'
            why: Its tens digit, 0, is the smallest, and the hundreds have not been examined.
          - text: '419'
            why: Its tens digit is 1.
          - text: '831'
            why: Of the three keys with a tens digit of 3, the ones pass put it earliest.
          - text: '538'
            why: It ties with 238 in both passes, and it came earlier in the input.
          - text: '238'
            why: Stable passes keep it behind 538 until the hundreds are examined.
          - text: '172'
            why: Its tens digit, 7, is the largest.
        run:
          python: |
            a = [538, 172, 831, 419, 238, 905]
            for unit in (1, 10): a = [v for d in range(10) for v in a if v // unit % 10 == d]
            print(*a, sep="\n")
        steps:
          - title: Sort by the ones digit, keeping ties in order
            text: |
              That gives 831, 172, 905, 538, 238, 419. The two keys that end in 8 stay as they came.
          - title: Sort that result by the tens digit
            text: |
              The keys 831, 538 and 238 tie, so they keep that order. The result is 905, 419, 831, 538, 238, 172.
          - title: Check what is sorted so far
            text: |
              The last two digits read 05, 19, 31, 38, 38, 72. They are in order, whatever the hundreds are.
        takeaway: After each pass of radix sort, the keys are stably sorted by all the digits examined so far.
      - id: a-sort-for-each-job
        title: A sort for each job
        skill: 6
        prompt: |
          Each job has millions of records in an array. Unless a job says otherwise, its keys can only be compared and may be in any order. Match each job to the standard sort that meets its needs.
        match:
          - left: $O(n \log n)$ worst case, with ties kept in order
            right: Merge sort
            why: It is stable, and its even splits do not depend on the input.
          - left: $O(n \log n)$ worst case, with constant extra space
            right: Heapsort
            why: It keeps its heap inside the array, and each removal takes logarithmic time.
          - left: $O(n)$ time, with each key within 3 places of its sorted position
            right: Insertion sort
            why: Each key is in only a few inversions, so it makes only a few shifts.
          - left: $O(n)$ time, with integer keys from 0 to 100
            right: Counting sort
            why: A table of 101 tallies replaces all the comparisons.
        steps:
          - title: Start with the jobs that promise nothing about the input
            text: |
              Of these four sorts, only merge sort and heapsort guarantee $O(n \log n)$ time by comparisons alone.
          - title: Separate those two by their side effects
            text: |
              Merge sort keeps ties in order but needs a second array. Heapsort needs no second array, but its long swaps reorder ties.
          - title: Find what makes linear time possible
            text: |
              A small range of integers lets counting sort use keys as indexes. Keys that are nearly in place have $O(n)$ inversions, which is all that insertion sort pays for.
        takeaway: Sorting in linear time needs extra knowledge about the keys or about their order.
      - id: sorting-by-two-fields
        title: Two sorts for two fields
        skill: 6
        kind: chain
        prompt: |
          Orders must be listed by city, and by date within each city. You will sort the whole array twice, each time on a single field, with standard heapsort or merge sort. Which plan always works?
        choice:
          right: Heapsort by date, then merge sort by city
          wrong:
            - text: Merge sort by date, then heapsort by city
              why: The fields are in the right order, but heapsort is not stable, so it can scramble the dates within a city.
            - text: Heapsort by city, then merge sort by date
              why: The last sort sets the main order, so this lists by date and uses the city only for ties.
            - text: Merge sort by city, then merge sort by date
              why: Stability preserves the city order only among equal dates, so the cities end up mixed together.
        steps:
          - title: Decide which sort sets the main order
            text: |
              The last sort rearranges any two records whose keys differ, whatever came before. So it must be the one by city.
          - title: Find what that sort must preserve
            text: |
              Orders from one city are ties in that sort. They stay in date order only if it is stable, which merge sort is and heapsort is not.
          - title: Check what the earlier sort needs
            text: |
              It only has to put the dates in order. There is no earlier order to protect, so heapsort will do.
        takeaway: Sort by the minor field first, and make every later sort stable.
      - id: best-digit-width
        title: Choosing the digits for a radix sort
        skill: 5
        kind: chain
        variants:
          - {n: 1000, best: 8}
          - {n: 20000, best: 11}
          - {n: 500000, best: 16}
        let:
          C: '[4 * (n + 256), 3 * (n + 2048), 2 * (n + 65536)]'
        prompt: |
          A radix sort handles @{commas(n)} keys of 32 bits each. With digits of $r$ bits, every pass costs $n + 2^r$ steps, where $n$ is the number of keys. That includes a last pass on a shorter digit.

          You may choose $r$ to be 8, 11 or 16. What is the least total number of steps?
        number:
          answer: min(C)
          slips:
            - value: 'best == 16 ? C[1] : C[3]'
              why: '@{best == 16 ? "That keeps the table of counts smallest, but with this many keys the extra passes cost more." : "That makes the fewest passes, but each pays for a table of 65,536 counts."}'
            - value: 2 * (n + 2048)
              why: That makes only two passes with 11-bit digits, which leaves 10 bits unsorted.
        run:
          python: |
            print(min(sum(@{n} + 2 ** r for bit in range(0, 32, r)) for r in (8, 11, 16)))
        steps:
          - title: Count the passes for each width
            text: |
              The digits must cover all 32 bits, so divide and round up. Widths of 8, 11 and 16 need 4, 3 and 2 passes.
          - title: Multiply by the cost of a pass
            text: |
              Wider digits need a larger table of counts: 256, 2,048 or 65,536.

              | Bits | One pass | Total |
              |---|---|---|
              | 8 | @{commas(n + 256)} | @{commas(C[1])} |
              | 11 | @{commas(n + 2048)} | @{commas(C[2])} |
              | 16 | @{commas(n + 65536)} | @{commas(C[3])} |
          - title: Take the best balance
            text: |
              For @{commas(n)} keys, digits of @{best} bits are cheapest, at @{commas(min(C))} steps.
        takeaway: Wider digits save passes, but they stop paying once the table of counts rivals the number of keys.
