skills:
  - Trace a linear search and count its comparisons
  - Follow selection sort pass by pass
  - Follow insertion sort pass by pass
  - Trace a recursive method down to its base case and back
  - Find the elements that a binary search examines
  - Follow the splits and merges of merge sort
lessons:
  - id: linear-and-binary-search
    title: Linear and Binary Search
    cards:
      - title: Linear search checks one by one
        text: |
          A **linear search** examines elements in turn until it finds the target or runs out. It works on data in any order, and it can start from either end.

          ```java
          for (int k = 0; k < n; k++) {
            if (a[k] == target) {
              return k;
            }
          }
          return -1;
          ```

          Finding 8 in `{5, 8, 2, 8}` takes two comparisons and returns 1. Only after all four could the method report that 7 is absent. To search a 2D array, search each of its rows or columns.
      - title: Binary search discards half
        text: |
          A **binary search** needs **sorted** data. It keeps a range of indexes from `lo` to `hi` and examines the middle one, `(lo + hi) / 2`.

          If that element is the target, the search stops. If it is too small, `lo` becomes `mid + 1`. If it is too large, `hi` becomes `mid - 1`. The target is reported missing once `lo` passes `hi`.

          Each miss leaves at most half of the range, so doubling the array adds only one step. The search can be a loop or a recursive method.
      - title: A binary search, traced
        text: |
          Search for 20 in `{4, 9, 15, 20, 26, 31}`. Write down the range each time, and remember that the division drops its fraction.

          | `lo` | `hi` | `mid` | Element |
          |---|---|---|---|
          | 0 | 5 | 2 | 15 |
          | 3 | 5 | 4 | 26 |
          | 3 | 3 | 3 | 20 |

          A search for 21 would examine the same three elements. Then `lo` would become 4, leaving an empty range.
    problems:
      - id: search-from-the-end
        title: Comparisons in a backward search
        skill: 1
        variants:
          - {data: '6, 4, 9, 4, 7, 2, 8', t: 4, first: 1, last: 3}
          - {data: '5, 3, 8, 1, 5, 9, 2', t: 5, first: 0, last: 4}
          - {data: '1, 7, 7, 3, 6, 2, 9', t: 7, first: 1, last: 2}
        prompt: |
          The array `a` is `{@{data}}`. How many times is `a[k] != @{t}` evaluated?

          ```java
          int k = a.length - 1;
          while (k >= 0 && a[k] != @{t}) {
            k--;
          }
          ```
        number:
          answer: 7 - last
          slips:
            - value: 6 - last
              why: That counts the passes of the body. The comparison that finds the @{t} and ends the loop counts too.
            - value: first + 1
              why: That searches from the front. This loop starts at the last index.
        run:
          java: |
            int[] a = {@{data}};
            int count = 0, k = a.length - 1;
            while (k >= 0 && ++count > 0 && a[k] != @{t}) k--;
            System.out.println(count);
        steps:
          - title: Find where the search starts and stops
            text: |
              It starts at index 6 and moves left. So it stops at the **last** @{t} in the array, at index @{last}.
          - title: Count the elements that are passed over
            text: |
              Indexes 6 down to @{last + 1} do not match, which takes @{6 - last} comparisons.
          - title: Include the comparison that ends the loop
            text: |
              The match is found by one more evaluation, for $@{6 - last} + 1 = @{7 - last}$.
        takeaway: A successful search makes one comparison for each miss and one more for the match.
      - id: elements-examined
        title: The path of a binary search
        skill: 5
        variants:
          - {t: 26, E: [34, 12, 19, 26], L: [0, 0, 3, 4], H: [10, 4, 4, 4], M: [5, 2, 3, 4]}
          - {t: 50, E: [34, 55, 41, 48], L: [0, 6, 6, 7], H: [10, 10, 7, 7], M: [5, 8, 6, 7]}
        prompt: |
          A binary search looks for @{t} in this array. It examines index `(lo + hi) / 2`, and after a miss it moves `lo` or `hi` just past that index.

          ```java
          int[] a = {3, 8, 12, 19, 26, 34,
                     41, 48, 55, 63, 70};
          ```

          Put the elements that it examines in order.
        order:
          - text: '@{E[1]}'
            why: The whole range, 0 to 10, has its middle at index 5.
          - text: '@{E[2]}'
            why: 'The target is @{t < E[1] ? "less" : "greater"} than @{E[1]}, which leaves indexes @{L[2]} to @{H[2]}.'
          - text: '@{E[3]}'
            why: Two indexes remain, and integer division picks the lower one.
          - text: '@{E[4]}'
            why: It is the only element left in the range.
        run:
          java: |
            prompt
            int lo = 0, hi = a.length - 1;
            while (lo <= hi) {
              int mid = (lo + hi) / 2;
              System.out.println(a[mid]);
              if (a[mid] == @{t}) break;
              if (a[mid] < @{t}) lo = mid + 1; else hi = mid - 1;
            }
        steps:
          - title: Set up the range with indexes
            text: |
              There are 11 elements, so `lo` is 0 and `hi` is 10. It is the indexes that are averaged, not the values.
          - title: Narrow the range after each comparison
            text: |
              Keep the side on which @{t} would have to lie.

              | `lo` | `hi` | Middle | Element |
              |---|---|---|---|
              | @{L[1]} | @{H[1]} | @{M[1]} | @{E[1]} |
              | @{L[2]} | @{H[2]} | @{M[2]} | @{E[2]} |
              | @{L[3]} | @{H[3]} | @{M[3]} | @{E[3]} |
              | @{L[4]} | @{H[4]} | @{M[4]} | @{E[4]} |
          - title: See why the search ends
            text: |
              @{t == E[4] ? "The last element examined is the target, so the search succeeds." : "The last element examined is too small, and moving past it empties the range. The target is absent."}
        takeaway: With two elements left, integer division makes a binary search examine the left one.
      - id: gives-up-too-soon
        title: A search with two returns in its loop
        skill: 1
        prompt: |
          This method should return whether `t` occurs in the array `a`.

          ```java
          public static boolean has(
              int[] a, int t) {
            for (int v : a) {
              if (v == t) {
                return true;
              } else {
                return false;
              }
            }
            return false;
          }
          ```

          Exactly when does it return the wrong value?
        choice:
          right: When t occurs, but not at index 0
          wrong:
            - text: When t occurs, but not at the last index
              why: That lets later passes overwrite the result. A `return` ends the method during the first pass.
            - text: When t does not occur at any index
              why: The method then returns false after one comparison. That is hasty, but it is the right value.
            - text: When t occurs at more than one index
              why: Repeats are not the cause. If one of the copies is at index 0, the result is right.
        run:
          java: |
            class T {
            prompt
            }
            boolean ok = true;
            for (int code = 0; code < 8; code++) {
              int[] a = {code / 4, code / 2 % 2, code % 2};
              ok &= (T.has(a, 1) != (code > 0)) == (code > 0 && a[0] != 1);
            }
            System.out.println(ok ? "When t occurs, but not at index 0" : "another case");
        steps:
          - title: Count the passes that the loop can make
            text: |
              Both branches return, so the method always ends during the first pass. Only `a[0]` is ever examined.
          - title: Check each answer that it can give
            text: |
              If it returns true, the target really is present. If it returns false, it is right only when no later element matches.
          - title: Describe the remaining case
            text: |
              It fails when `t` is present but is not the first element, as with 2 in `{1, 2}`. Deleting the `else` branch would fix it.
        takeaway: One match proves that a value is present, but only the end of the loop proves that it is absent.
      - id: worst-case-halving
        title: The most steps that a binary search can take
        skill: 5
        variants:
          - {n: 200, sizes: '200, 100, 50, 25, 12, 6, 3, 1'}
          - {n: 64, sizes: '64, 32, 16, 8, 4, 2, 1'}
          - {n: 600, sizes: '600, 300, 150, 75, 37, 18, 9, 4, 2, 1'}
        let:
          k: floor(log2(n)) + 1
        prompt: |
          A binary search of a sorted array examines the middle element of its range. After a miss, it discards that element and everything on the wrong side of it. If the array has @{n} elements, what is the greatest number that one search can examine?
        choice:
          show: '@{it}'
          right: {value: k}
          wrong:
            - value: k - 1
              why: That counts the halvings needed to get down to one element. That element must be examined too.
            - value: k + 1
              why: That also counts the final empty range, in which there is nothing to examine.
            - value: n / 2
              why: That halves the range only once. It is halved again after every miss.
        run:
          java: |
            int most = 0;
            for (int t = -1; t < 2 * @{n}; t++) {
              int lo = 0, hi = @{n} - 1, count = 0;
              while (lo <= hi) {
                int mid = (lo + hi) / 2;
                count++;
                if (2 * mid == t) break;
                if (2 * mid < t) lo = mid + 1; else hi = mid - 1;
              }
              most = Math.max(most, count);
            }
            System.out.println(most);
        steps:
          - title: Find the most that one miss can leave
            text: |
              The middle element is dropped, and the larger side has half of the range, rounded down. From 7 elements that is 3, and from 8 it is 4.
          - title: List the sizes in the worst case
            text: |
              Keep halving until one element is left: @{sizes}.
          - title: Count one examination for each size
            text: |
              Every one of those ranges, including the last, has its middle examined. That makes @{k}.
        takeaway: To bound a binary search, halve the size down to 1 and count every size on the way.
      - id: search-down-the-columns
        title: Which match a grid search reports
        skill: 1
        kind: chain
        variants:
          - {t: 7, x: 2, y: 5}
          - {t: 4, x: 9, y: 1}
        prompt: |
          What does this code print?

          ```java
          int[][] g = {{@{x}, @{t}, @{y}},
                       {@{t}, @{y}, @{t}},
                       {@{y}, @{t}, @{x}}};
          String at = "none";
          for (int c = 0; c < 3; c++) {
            for (int r = 0; r < 3; r++) {
              if (g[r][c] == @{t}) {
                at = r + " " + c;
              }
            }
          }
          System.out.print(at);
          ```
        choice:
          right: '`1 2`'
          wrong:
            - text: '`1 0`'
              why: That is the first match found, but nothing stops the search, and later matches overwrite it.
            - text: '`2 1`'
              why: That is the last match in row-major order. The outer loop here picks the column.
            - text: '`0 1`'
              why: That reads across the rows and stops at a match. This search goes down the columns and never stops early.
        run:
          java: prompt
        steps:
          - title: Check whether a match ends the search
            text: |
              There is no `return`, and the loop tests ignore `at`. Every match overwrites it, so the last one visited wins.
          - title: Find the order of the visits
            text: |
              The outer loop fixes a column while the inner loop goes down it. So column 2 is searched last.
          - title: Locate the final match
            text: |
              The only @{t} in column 2 is in row 1. The string gives the row first, so the output is `1 2`.
        takeaway: A search that does not stop reports the last match in its own order of traversal.
      - id: binary-search-on-unsorted-data
        title: A binary search of an unsorted array
        skill: 5
        kind: chain
        variants:
          - {data: '14, 30, 22, 41, 35, 58, 77', m: 41, l: 30, r: 58, hit: 14, lostA: 22, lostB: 35, other: 77}
          - {data: '11, 26, 19, 47, 32, 60, 85', m: 47, l: 26, r: 60, hit: 11, lostA: 19, lostB: 32, other: 85}
        prompt: |
          The array `a` is `{@{data}}`, which is **not** sorted.

          ```java
          public static int find(int[] a,
              int t, int lo, int hi) {
            if (lo > hi) { return -1; }
            int m = (lo + hi) / 2;
            if (a[m] == t) { return m; }
            if (a[m] < t) {
              return find(a, t, m + 1, hi);
            }
            return find(a, t, lo, m - 1);
          }
          ```

          For exactly which elements `t` of the array does `find(a, t, 0, 6)` return −1?
        choice:
          right: '@{lostA} and @{lostB}'
          wrong:
            - text: '@{lostB} only'
              why: That checks only the first split. @{lostA} is on the correct side of @{m}, but on the wrong side of @{l}.
            - text: '@{l} and @{m}'
              why: Each is larger than its right neighbor, but both sit at midpoints that the search examines.
            - text: All except @{m}
              why: Unsorted data makes the search unreliable, not always wrong. The comparisons still lead to @{hit}, for example.
        run:
          java: |
            class T {
            prompt
            }
            int[] a = {@{data}};
            var lost = new ArrayList<String>();
            for (int t : a) if (T.find(a, t, 0, 6) == -1) lost.add("" + t);
            System.out.println(String.join(" and ", lost));
        steps:
          - title: Map the routes that the search can take
            text: |
              It always starts with @{m} at index 3. A smaller target goes to @{l} at index 1, and a larger one goes to @{r} at index 5.
            figures:
              - alt: A tree with @{m} at the top. Its left child @{l} leads to @{hit} and @{lostA}. Its right child @{r} leads to @{lostB} and @{other}.
                graph: |
                  graph {
                    tree=binary
                    @{m} -- @{l}; @{m} -- @{r}; @{l} -- @{hit}; @{l} -- @{lostA}; @{r} -- @{lostB}; @{r} -- @{other}
                    @{lostA} [color=orange, style=filled]; @{lostB} [color=orange, style=filled]
                  }
          - title: Look for an element on the wrong side of the first split
            text: |
              @{lostB} is less than @{m} but lies to its right, so the search discards it at once.
          - title: Repeat inside each half
            text: |
              @{lostA} is less than @{l} but lies to its right, so it is lost too. The comparisons lead correctly to the other five elements.
        takeaway: A binary search finds an element only if it lies on the expected side of every midpoint along the way.
  - id: selection-and-insertion-sort
    title: Selection Sort and Insertion Sort
    cards:
      - title: Selection sort picks the smallest
        text: |
          Each pass of **selection sort** scans the whole unsorted part for its smallest element and **swaps** it with the first element of that part.

          | Pass | Array |
          |---|---|
          | start | 6, 9, 2, 4 |
          | 1 | 2, 9, 6, 4 |
          | 2 | 2, 4, 6, 9 |
          | 3 | 2, 4, 6, 9 |

          Each pass puts one element in its **final** place. The number of comparisons depends only on the length, so a pass still scans everything when no element needs to move.
      - title: Insertion sort slides one element in
        text: |
          Each pass of **insertion sort** takes the next element, starting with index 1. It **shifts** the larger elements before it one place to the right, and drops it into the gap.

          | Pass | Array |
          |---|---|
          | start | 6, 9, 2, 4 |
          | 1 | 6, 9, 2, 4 |
          | 2 | 2, 6, 9, 4 |
          | 3 | 2, 4, 6, 9 |

          The front part is sorted but not yet final, and the rest is **untouched**. An array that is nearly sorted needs few shifts.
    problems:
      - id: selection-after-two-passes
        title: Partway through a selection sort
        skill: 2
        variants:
          - {data: '7, 5, 9, 1, 8, 3', one: '1, 5, 9, 7, 8, 3', two: '1, 3, 9, 7, 8, 5', slide: '1, 3, 7, 5, 9, 8', ins: '5, 7, 9, 1, 8, 3', three: '1, 3, 5, 7, 8, 9', s1: 1, s2: 3, f1: 7, f2: 5}
          - {data: '6, 8, 5, 4, 9, 2', one: '2, 8, 5, 4, 9, 6', two: '2, 4, 5, 8, 9, 6', slide: '2, 4, 6, 8, 5, 9', ins: '5, 6, 8, 4, 9, 2', three: '2, 4, 5, 6, 9, 8', s1: 2, s2: 4, f1: 6, f2: 8}
        prompt: |
          The array `a` is `{@{data}}`. What does it contain after this code runs?

          ```java
          for (int j = 0; j < 2; j++) {
            int m = j;
            for (int k = j+1; k < 6; k++) {
              if (a[k] < a[m]) { m = k; }
            }
            int t = a[j];
            a[j] = a[m];
            a[m] = t;
          }
          ```
        choice:
          right: '`{@{two}}`'
          wrong:
            - text: '`{@{slide}}`'
              why: That slides the other elements along to make room. A swap sends the displaced element to where the smallest one was.
            - text: '`{@{ins}}`'
              why: That is two passes of insertion sort. This code scans the whole remaining array for its smallest element.
            - text: '`{@{three}}`'
              why: That includes a later swap. The outer loop runs only for `j` equal to 0 and 1.
        run:
          java: |
            int[] a = {@{data}};
            prompt
            System.out.println(Arrays.toString(a).replace('[', '{').replace(']', '}'));
        steps:
          - title: Recognize what one outer pass does
            text: |
              The inner loop finds the index of the smallest element from `j` on. One swap then puts it at `j`. This is selection sort, stopped after two passes.
          - title: Make the swap for index 0
            text: |
              The smallest element is @{s1}, which trades places with @{f1}: `{@{one}}`.
          - title: Make the swap for index 1
            text: |
              The smallest of the rest is @{s2}, which trades places with @{f2}: `{@{two}}`.
        takeaway: A pass of selection sort changes at most two positions.
      - id: insertion-after-three-passes
        title: Partway through an insertion sort
        skill: 3
        variants:
          - {data: '8, 3, 9, 5, 1, 6', p1: '3, 8, 9, 5, 1, 6', p2: '3, 8, 9, 5, 1, 6', p3: '3, 5, 8, 9, 1, 6', p4: '1, 3, 5, 8, 9, 6', swap: '3, 5, 9, 8, 1, 6', V: [3, 9, 5]}
          - {data: '7, 9, 4, 6, 2, 5', p1: '7, 9, 4, 6, 2, 5', p2: '4, 7, 9, 6, 2, 5', p3: '4, 6, 7, 9, 2, 5', p4: '2, 4, 6, 7, 9, 5', swap: '4, 6, 9, 7, 2, 5', V: [9, 4, 6]}
        prompt: |
          The array `a` is `{@{data}}`. What does it contain after this code runs?

          ```java
          for (int j = 1; j < 4; j++) {
            int t = a[j];
            int k = j;
            while (k > 0 && t < a[k - 1]) {
              a[k] = a[k - 1];
              k--;
            }
            a[k] = t;
          }
          ```
        choice:
          right: '`{@{p3}}`'
          wrong:
            - text: '`{@{p2}}`'
              why: That sorts only three elements. The passes insert indexes 1, 2 and 3, so four elements end up in order.
            - text: '`{@{p4}}`'
              why: That also inserts the element at index 4. A pass that moves nothing still counts as one of the three.
            - text: '`{@{swap}}`'
              why: That swaps the @{V[3]} straight into its place. The larger elements each shift right and keep their order.
        run:
          java: |
            int[] a = {@{data}};
            prompt
            System.out.println(Arrays.toString(a).replace('[', '{').replace(']', '}'));
        steps:
          - title: Say what happens to the saved element
            text: |
              `t` holds `a[j]` while larger elements to its left shift right. Then it fills the gap, as in insertion sort.
          - title: Insert the elements at indexes 1 to 3
            text: |
              An element that is already larger than everything before it stays where it is.

              | `j` | `t` | Array afterward |
              |---|---|---|
              | 1 | @{V[1]} | @{p1} |
              | 2 | @{V[2]} | @{p2} |
              | 3 | @{V[3]} | @{p3} |
          - title: Check the two parts of the result
            text: |
              The first four elements are the original first four, now sorted. The last two have not been looked at.
        takeaway: After the pass for index j, insertion sort has sorted the elements up to j and left the rest alone.
      - id: swaps-that-are-needed
        title: Counting the swaps in a sort
        skill: 2
        variants:
          - {data: '5, 2, 1, 4, 3', n: 2, P: ['1, 2, 5, 4, 3', 'no swap', '1, 2, 3, 4, 5', 'no swap'], off: 3}
          - {data: '2, 3, 1, 5, 4', n: 3, P: ['1, 3, 2, 5, 4', '1, 2, 3, 5, 4', 'no swap', '1, 2, 3, 4, 5'], off: 5}
          - {data: '1, 5, 3, 4, 2', n: 1, P: ['no swap', '1, 2, 3, 4, 5', 'no swap', 'no swap'], off: 2}
        prompt: |
          The array `a` is `{@{data}}`. The call `swap(a, j, m)` exchanges the elements at indexes `j` and `m`. How many times is it called?

          ```java
          for (int j = 0; j < 4; j++) {
            int m = j;
            for (int k = j+1; k < 5; k++) {
              if (a[k] < a[m]) { m = k; }
            }
            if (m != j) {
              swap(a, j, m);
            }
          }
          ```
        number:
          answer: n
          slips:
            - value: '4'
              why: That counts a swap in every pass. The test `m != j` skips it when the smallest element is already in place.
            - value: off
              why: That counts the elements that start out of place. One swap can put two of them right.
        run:
          java: |
            class T {
              int calls;
              void swap(int[] a, int j, int m) { int t = a[j]; a[j] = a[m]; a[m] = t; calls++; }
              T(int[] a) {
            prompt
              }
            }
            System.out.println(new T(new int[] {@{data}}).calls);
        steps:
          - title: Say when a pass makes a swap
            text: |
              `m` ends at the smallest element from `j` on. A swap happens only if that element is not already at `j`.
          - title: Trace the passes on the changing array
            text: |
              An earlier swap may put a later element in its place too.

              | `j` | Result |
              |---|---|
              | 0 | @{P[1]} |
              | 1 | @{P[2]} |
              | 2 | @{P[3]} |
              | 3 | @{P[4]} |
          - title: Count the passes that changed something
            text: |
              The table shows @{plural(n, "swap")}, although all four passes scan for a minimum.
        takeaway: Selection sort always makes the same comparisons, but its number of real swaps depends on the data.
      - id: which-sort-was-running
        title: Identifying a sort from a snapshot
        skill: 3
        kind: chain
        variants:
          - {start: '6, 2, 8, 1, 5', now: '2, 6, 8, 1, 5', sel: '1, 2, 8, 6, 5', ins: '2, 6, 8, 1, 5', key: insertion}
          - {start: '4, 1, 2, 9, 6', now: '1, 2, 4, 9, 6', sel: '1, 2, 4, 9, 6', ins: '1, 2, 4, 9, 6', key: both}
          - {start: '7, 5, 9, 2, 3', now: '2, 3, 7, 5, 9', sel: '2, 3, 9, 7, 5', ins: '5, 7, 9, 2, 3', key: neither}
        prompt: |
          An array starts as `{@{start}}`. After **two** passes of a sort into increasing order, it is `{@{now}}`.

          A pass of selection sort swaps the smallest remaining element into place. A pass of insertion sort inserts one element, beginning with index 1. Which of them could have been running?
        choice:
          pick: key
          options:
            - id: selection
              text: Selection sort only
              why: '@{key == "both" ? "The two smallest values are in front, but they began among the first three, so insertion sort puts them there too." : "A sorted front is not enough. Carrying out the two swaps gives a different array."}'
            - id: insertion
              text: Insertion sort only
              why: '@{key == "both" ? "The last two elements are untouched, but the two swaps of selection sort do not involve them either." : "Two passes of insertion sort cannot reach the last two elements, and those have changed."}'
            - id: both
              text: Either of the two
              why: Both sorts build a sorted front, but selection sort would have reached `{@{sel}}`.
            - id: neither
              text: Neither of the two
              why: Two passes of insertion sort put the first three elements in order and leave the rest, which is just what is shown.
        run:
          java: |
            int[] s = {@{start}}, n = s.clone(), now = {@{now}};
            for (int j = 0; j < 2; j++) {
              int m = j;
              for (int k = j + 1; k < 5; k++) if (s[k] < s[m]) m = k;
              int t = s[j]; s[j] = s[m]; s[m] = t;
              for (int k = j + 1; k > 0 && n[k] < n[k - 1]; k--) { t = n[k]; n[k] = n[k - 1]; n[k - 1] = t; }
            }
            boolean p = Arrays.equals(s, now), q = Arrays.equals(n, now);
            if (Arrays.equals(s, new int[] {@{sel}}) && Arrays.equals(n, new int[] {@{ins}}))
              System.out.println(p && q ? "both" : p ? "selection" : q ? "insertion" : "neither");
        steps:
          - title: Run two passes of selection sort from the start
            text: |
              Swap the smallest value into index 0, and the next smallest into index 1. That gives `{@{sel}}`.
          - title: Run two passes of insertion sort from the start
            text: |
              They sort the first three elements among themselves and touch nothing else. That gives `{@{ins}}`.
          - title: Compare every position with the snapshot
            text: |
              `{@{now}}` matches @{key == "both" ? "both results, so either sort could have been running" : (key == "neither" ? "neither result. Its front suits selection sort, but the displaced values are not where the swaps would put them" : "only the result of insertion sort")}.
        takeaway: To identify a sort, check the unsorted part of the array as carefully as the sorted part.
      - id: most-shifts
        title: The array that makes insertion sort work hardest
        skill: 3
        kind: chain
        variants:
          - {most: '3, 4, 5, 1, 2', front: '5, 1, 2, 3, 4', zig: '2, 1, 5, 4, 3', back: '2, 3, 4, 5, 1', sum: '0 + 0 + 3 + 3', n: 6, zsum: '1 + 0 + 1 + 2', z: 4}
          - {most: '5, 2, 3, 4, 1', front: '5, 1, 2, 3, 4', zig: '3, 2, 1, 5, 4', back: '2, 3, 4, 5, 1', sum: '1 + 1 + 1 + 4', n: 7, zsum: '1 + 2 + 0 + 1', z: 4}
        prompt: |
          For which starting array `a` does the marked line run the most times?

          ```java
          for (int j = 1; j < 5; j++) {
            int t = a[j];
            int k = j;
            while (k > 0 && t < a[k - 1]) {
              a[k] = a[k - 1];  // marked
              k--;
            }
            a[k] = t;
          }
          ```
        choice:
          right: '`{@{most}}`'
          wrong:
            - text: '`{@{front}}`'
              why: Every pass shifts something here, but only the 5, for a total of 4.
            - text: '`{@{zig}}`'
              why: It has the most neighbors out of order, but no element has far to go. The total is @{z}.
            - text: '`{@{back}}`'
              why: The 1 travels the whole way, but the other passes shift nothing, so the total is 4.
        run:
          java: |
            int most = -1;
            String best = "";
            for (int[] a : new int[][] {{@{front}}, {@{zig}}, {@{back}}, {@{most}}}) {
              String name = Arrays.toString(a).replace('[', '{').replace(']', '}');
              int count = 0;
              for (int j = 1; j < 5; j++) {
                int t = a[j], k = j;
                while (k > 0 && t < a[k - 1]) { a[k] = a[k - 1]; k--; count++; }
                a[k] = t;
              }
              if (count > most) { most = count; best = name; }
            }
            System.out.println(best);
        steps:
          - title: Find a way to count without tracing
            text: |
              When an element is inserted, the marked line runs once for each **larger element before it**. Earlier passes reorder those elements but do not change which they are.
          - title: Count those for indexes 1 to 4
            text: |
              This can be read straight from each starting array.

              | Array | Shifts |
              |---|---|
              | @{most} | @{sum} |
              | @{front} | 1 + 1 + 1 + 1 |
              | @{zig} | @{zsum} |
              | @{back} | 0 + 0 + 0 + 4 |
          - title: Compare the totals
            text: |
              `{@{most}}` needs @{n} shifts, and each of the others needs 4.
        takeaway: Insertion sort makes one shift for every pair of elements that starts in the wrong order.
      - id: scan-stops-short
        title: A selection sort with a short scan
        skill: 2
        kind: chain
        prompt: |
          The array `a` holds `n` different values, where `n` is at least 2. This attempt to sort it into increasing order has an error.

          ```java
          for (int j = 0; j < n - 1; j++) {
            int m = j;
            for (int k = j; k < n-1; k++) {
              if (a[k] < a[m]) { m = k; }
            }
            int t = a[j];
            a[j] = a[m];
            a[m] = t;
          }
          ```

          Exactly which arrays still end up sorted?
        choice:
          right: Those with the largest value last
          wrong:
            - text: Those with the smallest value first
              why: Index 0 is handled correctly wherever the smallest value starts. It is the last index that is neglected.
            - text: Those that were sorted at the start
              why: Those do work, but so do others. `{2, 1, 3}` is sorted correctly.
            - text: Those without the smallest value last
              why: The last element never moves, so any value there but the largest is wrong, as in `{1, 3, 2}`.
        run:
          java: |
            boolean ok = true;
            for (int code = 0; code < 256; code++) {
              int[] a = {code / 64, code / 16 % 4, code / 4 % 4, code % 4};
              int n = 4;
              if (Arrays.stream(a).distinct().count() < 4) continue;
            prompt
              ok &= Arrays.equals(a, new int[] {0, 1, 2, 3}) == (code % 4 == 3);
            }
            System.out.println(ok ? "Those with the largest value last" : "another set");
        steps:
          - title: Compare each bound with a correct selection sort
            text: |
              The outer loop may stop early, since one leftover element needs no pass. Starting `k` at `j` only wastes a comparison. But the scan must reach index `n - 1`, and it does not.
          - title: Work out what the code does instead
            text: |
              Neither `j` nor `m` is ever the last index, so that element never moves. All the others are sorted correctly among themselves.
          - title: Say when that is enough
            text: |
              The whole array is in order exactly when the unmoved last element is the largest.
        takeaway: When a bound leaves out one element, the code still works on inputs in which that element is already right.
  - id: recursion-and-merge-sort
    title: Recursion and Merge Sort
    cards:
      - title: Down to the base case and back
        text: |
          A **recursive** method calls itself. A **base case** returns without another call, and every chain of calls must reach one.

          ```java
          public static int p(int n) {
            if (n == 0) { return 1; }
            return 3 * p(n - 1);
          }
          ```

          `p(2)` waits for `p(1)`, which waits for `p(0)`. The results come back as 1, 3 and 9.

          Each call has its **own** parameters. Anything written after a recursive call happens only when that call has completely finished.
      - title: Merge sort splits, then merges
        text: |
          **Merge sort** completely sorts the left half, then completely sorts the right half, and then merges the two. Each half is sorted in the same way, and a single element is the base case.

          Here 9 and 4 are merged first, and 7 and 1 next. The last merge joins `{4, 9}` with `{1, 7}`.
        figures:
          - alt: The array 9 4 7 1 splits into 9 4 and 7 1, and each of those splits into single elements.
            graph: |
              graph {
                node [shape=box]; ranksep=0.25
                "9, 4, 7, 1" -- {"9, 4" "7, 1"}
                "9, 4" -- {9 4}
                "7, 1" -- {7 1}
              }
      - title: Merging two sorted lists
        text: |
          To **merge**, compare the front elements of the two sorted lists and move the smaller one to the result. Repeat until one list is empty. The rest of the other is then copied with no more comparisons.

          Merging `{4, 9}` with `{1, 7}` compares 4 with 1, then 4 with 7, then 9 with 7. The 9 is copied, giving `{1, 4, 7, 9}` after three comparisons.
    problems:
      - id: subtract-the-next-call
        title: A recursive subtraction
        skill: 4
        variants:
          - {n: 11}
          - {n: 10}
          - {n: 9}
        let:
          B: '1'
          C: n - 6 - B
          D: n - 3 - C
        prompt: |
          What does `f(@{n})` return?

          ```java
          public static int f(int n) {
            if (n < 3) {
              return 1;
            }
            return n - f(n - 3);
          }
          ```
        number:
          answer: n - D
          slips:
            - value: n - (n - 3) - (n - 6) - B
              why: That subtracts every later term from @{n}. Each call subtracts the whole result of the next one.
            - value: B
              why: That is the value of the base case. Three waiting calls still have to use it.
        run:
          java: |
            class T {
            prompt
            }
            System.out.println(T.f(@{n}));
        steps:
          - title: Follow the arguments down to the base case
            text: |
              The calls are `f(@{n})`, `f(@{n - 3})`, `f(@{n - 6})` and `f(@{n - 9})`. The last argument is below 3, so that call returns @{B}.
          - title: Hand each result to the call that is waiting
            text: |
              Each uses its own `n`. So `f(@{n - 6})` is $@{n - 6} - @{B} = @{C}$, and `f(@{n - 3})` is $@{n - 3} - @{C} = @{D}$.
          - title: Finish the original call
            text: |
              It started first but returns last, with $@{n} - @{D} = @{n - D}$.
        takeaway: List the calls on the way down, then compute their values on the way back up.
      - id: order-of-merges
        title: The order of a merge sort's results
        skill: 6
        variants:
          - {data: '8, 3, 5, 9, 2, 6', left: '8, 3, 5', right: '9, 2, 6', M: ['3, 8', '3, 5, 8', '2, 9', '2, 6, 9', '2, 3, 5, 6, 8, 9']}
          - {data: '7, 4, 1, 6, 5, 8', left: '7, 4, 1', right: '6, 5, 8', M: ['4, 7', '1, 4, 7', '5, 6', '5, 6, 8', '1, 4, 5, 6, 7, 8']}
        prompt: |
          A merge sort is run on `{@{data}}`. It sorts the left part before the right part, and gives the left part the extra element when a length is odd. Put the results of its merges in the order in which they are produced.
        order:
          - text: '`{@{M[1]}}`'
            why: The splitting goes left until it reaches two single elements.
          - text: '`{@{M[2]}}`'
            why: The left half is finished before the right half is started.
          - text: '`{@{M[3]}}`'
            why: Work on the right half begins with its own left pair.
          - text: '`{@{M[4]}}`'
            why: That pair is merged with the remaining element of the right half.
          - text: '`{@{M[5]}}`'
            why: The outermost merge needs both halves to be sorted.
        run:
          java: |
            class T {
              static void sort(int[] a, int lo, int hi) {
                if (lo == hi) return;
                sort(a, lo, (lo + hi) / 2);
                sort(a, (lo + hi) / 2 + 1, hi);
                Arrays.sort(a, lo, hi + 1);
                System.out.println(Arrays.toString(Arrays.copyOfRange(a, lo, hi + 1)).replace('[', '{').replace(']', '}'));
              }
            }
            T.sort(new int[] {@{data}}, 0, 5);
        steps:
          - title: Split the array down to single elements
            text: |
              The halves are `{@{left}}` and `{@{right}}`. Each splits into a pair on the left and one element on the right.
          - title: Finish the whole left call
            text: |
              Its pair merges into `{@{M[1]}}`, which then merges with the third element into `{@{M[2]}}`. The right half has not been touched yet.
          - title: Do the right call and join the halves
            text: |
              The right half gives `{@{M[3]}}` and then `{@{M[4]}}`. Only now can the two halves be merged.
        takeaway: Recursive merge sort finishes one half entirely before it starts on the other.
      - id: comparisons-in-the-last-merge
        title: Comparisons in the final merge
        skill: 6
        kind: chain
        variants:
          - {data: '5, 1, 7, 3, 9, 4, 12, 8', L: '1, 3, 5, 7', R: '4, 8, 9, 12', taken: '1, 3, 4, 5, 7', rest: '8, 9, 12', n: 5}
          - {data: '11, 2, 14, 6, 3, 9, 1, 7', L: '2, 6, 11, 14', R: '1, 3, 7, 9', taken: '1, 2, 3, 6, 7, 9', rest: '11, 14', n: 6}
          - {data: '15, 9, 10, 13, 8, 2, 6, 5', L: '9, 10, 13, 15', R: '2, 5, 6, 8', taken: '2, 5, 6, 8', rest: '9, 10, 13, 15', n: 4}
        prompt: |
          Merge sort puts `{@{data}}` into increasing order. Each merge compares front elements until one part is used up, and then copies the rest. How many comparisons of elements does the **final** merge make?
        choice:
          show: '@{it}'
          right: {value: n}
          wrong:
            - value: '7'
              why: That is the most that such a merge can need. Here one half runs out while @{8 - n} elements remain in the other.
            - value: '8'
              why: That counts one comparison for every element. Those left at the end are copied without any.
            - value: '16'
              why: That compares every element of one half with every element of the other. Only the front elements are compared.
        run:
          java: |
            int[] a = {@{data}};
            Arrays.sort(a, 0, 4);
            Arrays.sort(a, 4, 8);
            int j = 0, k = 4, count = 0;
            while (j < 4 && k < 8) { count++; if (a[j] < a[k]) j++; else k++; }
            System.out.println(count);
        steps:
          - title: Write the two halves as the final merge finds them
            text: |
              The recursive calls have sorted each half separately, giving `{@{L}}` and `{@{R}}`.
          - title: Take the smaller front element until a half is empty
            text: |
              The elements @{taken} are placed in that order, with one comparison each.
          - title: Leave out what is only copied
            text: |
              The remaining @{rest} have nothing to be compared with. So there are @{n} comparisons.
        takeaway: A merge makes one comparison for each element placed before either list runs out.
      - id: recursive-string-pairs
        title: A string rebuilt by recursion
        skill: 4
        variants:
          - {w: PLANETS}
          - {w: COMPILE}
        let:
          a: w[1:1]
          b: w[2:2]
          c: w[3:3]
          d: w[4:4]
          f: w[5:5]
          g: w[6:6]
          h: w[7:7]
        prompt: |
          What does `g("@{w}")` return?

          ```java
          public static String g(String s) {
            if (s.length() < 2) {
              return "";
            }
            return g(s.substring(2))
                + s.substring(0, 1);
          }
          ```
        choice:
          right: '`"@{f}@{c}@{a}"`'
          wrong:
            - text: '`"@{a}@{c}@{f}"`'
              why: That puts each letter before the recursive result. The code attaches it after.
            - text: '`"@{h}@{f}@{c}@{a}"`'
              why: That has the base case return its one letter. It returns the empty string.
            - text: '`"@{f}@{g}@{c}@{d}@{a}@{b}"`'
              why: That takes two letters from `substring(0, 1)`. The end index is excluded, so it gives one.
        run:
          java: |
            class T {
            prompt
            }
            System.out.println('"' + T.g("@{w}") + '"');
        steps:
          - title: List the argument of each call
            text: |
              Each call drops two letters, so the arguments are `"@{w}"`, `"@{w[3:7]}"`, `"@{w[5:7]}"` and `"@{h}"`.
          - title: Evaluate the base case
            text: |
              `"@{h}"` is shorter than 2, so that call returns `""` and its letter is lost.
          - title: Attach one letter on each return
            text: |
              Each waiting call adds its own first letter at the end. The results are `"@{f}"`, then `"@{f}@{c}"`, then `"@{f}@{c}@{a}"`.
        takeaway: Attaching a piece after the recursive result builds the answer in reverse.
      - id: print-between-two-calls
        title: Printing between two recursive calls
        skill: 4
        kind: chain
        variants:
          - {n: 5, out: '131521', pre: '531121', post: '113125', once: '135', big: 3, bigOut: '131', small: 2, smallOut: '21'}
          - {n: 6, out: '214216131', pre: '642121311', post: '121241136', once: '246', big: 4, bigOut: '21421', small: 3, smallOut: '131'}
          - {n: 4, out: '21421', pre: '42121', post: '12124', once: '24', big: 2, bigOut: '21', small: 2, smallOut: '21'}
        prompt: |
          What does `show(@{n})` print?

          ```java
          public static void show(int n) {
            if (n > 0) {
              show(n - 2);
              System.out.print(n);
              show(n / 2);
            }
          }
          ```
        choice:
          right: '`@{out}`'
          wrong:
            - text: '`@{pre}`'
              why: That prints each number as its call begins. The call `show(n - 2)` must finish first.
            - text: '`@{post}`'
              why: That prints each number after both of its calls. The print statement lies between them.
            - text: '`@{once}`'
              why: That ends each call at its print statement. It goes on to call `show(n / 2)`.
        run:
          java: |
            class T {
            prompt
            }
            T.show(@{n});
        steps:
          - title: Describe one call's output in terms of smaller calls
            text: |
              `show(@{n})` prints everything from `show(@{big})`, then @{n}, then everything from `show(@{small})`. An argument of 0 or less prints nothing.
          - title: Build up from the smallest arguments
            text: |
              Each row reuses the rows above it.

              | `n` | Before | After | Output |
              |---|---|---|---|
              | 1 | nothing | nothing | `1` |
              | 2 | nothing | `1` | `21` |
              | 3 | `1` | `1` | `131` |
              | 4 | `21` | `21` | `21421` |
          - title: Assemble the original call
            text: |
              Joining `@{bigOut}`, `@{n}` and `@{smallOut}` gives `@{out}`.
        takeaway: With two recursive calls, tabulate the small cases once and reuse them.
      - id: what-the-halves-compute
        title: What a method computes by halves
        skill: 4
        kind: chain
        variants:
          - {op: '>', key: last, side: right, idx: 2}
          - {op: '>=', key: first, side: left, idx: 1}
        prompt: |
          The array `a` is not empty and may hold repeated values. What does `h(a, 0, a.length - 1)` always return?

          ```java
          public static int h(int[] a,
              int lo, int hi) {
            if (lo == hi) { return lo; }
            int mid = (lo + hi) / 2;
            int p = h(a, lo, mid);
            int q = h(a, mid + 1, hi);
            if (a[p] @{op} a[q]) { return p; }
            return q;
          }
          ```
        choice:
          pick: key
          options:
            - id: first
              text: The lowest index of the maximum
              why: The left half is searched first, but a tie fails the strict test, so the index from the right half is returned.
            - id: last
              text: The highest index of the maximum
              why: A tie passes this test, so the index from the left half is returned.
            - id: value
              text: The value of the maximum element
              why: Elements are compared, but the base case returns `lo`, and only indexes are passed back.
            - id: ends
              text: The index of the larger end element
              why: That takes `p` and `q` to be `lo` and `hi`. Each is the winner of a whole half.
        run:
          java: |
            class T {
            prompt
            }
            var fits = new TreeSet<>(List.of("first", "last"));
            for (int code = 0; code < 243; code++) {
              int[] a = {code / 81, code / 27 % 3, code / 9 % 3, code / 3 % 3, code % 3};
              var list = Arrays.stream(a).boxed().toList();
              if (T.h(a, 0, 4) != list.indexOf(Collections.max(list))) fits.remove("first");
              if (T.h(a, 0, 4) != list.lastIndexOf(Collections.max(list))) fits.remove("last");
            }
            fits.forEach(System.out::println);
        steps:
          - title: Read what kind of value the base case returns
            text: |
              For one element it returns `lo`, an index. Every other call passes back `p` or `q`, so every result is an index.
          - title: Assume that the two smaller calls work
            text: |
              If `p` and `q` locate the largest element of each half, the comparison picks the larger of those. So the result locates the maximum of the whole range.
          - title: Settle the ties
            text: |
              For equal values, `a[p] @{op} a[q]` is @{key == "first" ? "true" : "false"}, so the @{side} half wins at every level. For `{3, 8, 8, 5}` the result is @{idx}, the @{key == "first" ? "lowest" : "highest"} index of the maximum.
        takeaway: To see what a recursive method computes, trust its smaller calls and study how their results are combined.
