skills:
  - Estimate a filter's result size from statistics
  - Choose between a full scan and an index scan
  - Count the passes and transfers of an external sort
  - Compare nested-loop, merge and hash joins
  - Push selections and projections down a plan
  - Choose a join order from estimated sizes
lessons:
  - id: estimates-and-scans
    title: Estimates and Scans
    cards:
      - title: Selectivity
        text: |
          A filter's **selectivity** is the fraction of rows that pass it. If a column has $V$ equally common values, an equality test keeps $1/V$. A range keeps its share of the column's span, and a **histogram** improves on that by assuming an even spread only within each bucket.

          For independent tests, `AND` multiplies selectivities, and `NOT` subtracts from 1. `OR` adds them and removes the overlap, so 0.5 and 0.2 give $0.5 + 0.2 - 0.1 = 0.6$.
      - title: An index is not always cheaper
        text: |
          The **optimizer** estimates each plan's cost and picks the lowest. A full scan reads every page once, whatever the filter. A clustered index reads just the matching fraction of the **pages**. An unclustered one is charged a page for every matching **row**.

          Take 1000 rows on 50 pages, with a filter that keeps a tenth. Ignoring the index's own pages, those plans cost 50, 5 and 100 reads. Tests on columns outside the index are made only after a row is fetched.
    problems:
      - id: two-filters
        title: Rows that pass two tests
        skill: 1
        variants:
          - {n: 60000, a: 20, b: 5}
          - {n: 80000, a: 50, b: 4}
          - {n: 90000, a: 30, b: 6}
        prompt: |
          A table has @{commas(n)} orders, with @{a} cities, @{b} statuses and no NULLs. Assume that values are equally common and the columns are independent.

          Estimate the number of orders from one given city whose status is **not** "paid", which is one of the statuses.
        number:
          answer: n * (b - 1) / (a * b)
          slips:
            - value: n / (a * b)
              why: That estimates the city's paid orders.
            - value: n / a
              why: That applies only the test on the city.
        verify: near(a * (answer + answer / (b - 1)), n)
        steps:
          - title: Find the share that each test keeps
            text: |
              One city is $1/@{a}$ of the rows. Excluding one status keeps the other $@{b - 1}/@{b}$.
          - title: Apply the first test
            text: |
              The city has about $@{n}/@{a} = @{n / a}$ orders.
          - title: Apply the second to what is left
            text: |
              By independence, that city has the usual mix of statuses.
              $$@{n / a} \times \frac{@{b - 1}}{@{b}} = @{n * (b - 1) / (a * b)}$$
        takeaway: Independent filters multiply their selectivities.
      - id: either-filter
        title: Rows that pass either test
        skill: 1
        variants:
          - {n: 20000, a: 10, b: 4}
          - {n: 50000, a: 8, b: 5}
          - {n: 36000, a: 12, b: 3}
        let:
          A: 2 * n / a
          B: n / b
        prompt: |
          A table of @{commas(n)} shirts has @{a} equally common colors and @{b} equally common sizes, with color independent of size. Estimate the rows that pass this filter. All three values occur in the table.

          ```sql
          WHERE color IN ('red', 'blue')
             OR size = 'M'
          ```
        number:
          answer: A + B - A / b
          slips:
            - value: A + B
              why: That counts the red and blue shirts of size M twice.
            - value: A / b
              why: That is the estimate for `AND`.
        verify: near(n - answer, n * (a - 2) / a * (b - 1) / b)
        steps:
          - title: Estimate each side alone
            text: |
              No shirt has two colors, so the list keeps 2 in @{a}, or @{A} rows. The size test keeps @{B}.
          - title: Estimate the rows that pass both
            text: |
              One in @{b} of the red and blue shirts is size M, which is @{A / b}.
          - title: Count those rows only once
            text: |
              The estimate is $@{A} + @{B} - @{A / b} = @{A + B - A / b}$.
        takeaway: Counts for different values of one column simply add, but tests on different columns can overlap.
      - id: range-from-a-histogram
        title: A range across three buckets
        skill: 1
        kind: chain
        variants:
          - {h: [800, 500, 200, 100], lo: 15, hi: 50}
          - {h: [600, 900, 400, 100], lo: 10, hi: 45}
          - {h: [200, 400, 800, 300], lo: 5, hi: 55}
        let:
          A: h[1] * (20 - lo) / 20
          C: h[3] * (hi - 40) / 20
        prompt: |
          The histogram counts a table's rows by weight. Treating weight as continuous and evenly spread within each bucket, estimate the rows with a weight between @{lo} and @{hi}.
        figures:
          - alt: Four buckets of width 20 cover the weights 0 to 80. From the left, their row counts are @{h[1]}, @{h[2]}, @{h[3]} and @{h[4]}.
            plot: |
              x 0..80 "Weight" step=20
              y 0..1000 "Rows" step=200
              axes nogrid
              polygon 0,0 20,0 20,@{h[1]} 0,@{h[1]} fill
              polygon 20,0 40,0 40,@{h[2]} 20,@{h[2]} fill
              polygon 40,0 60,0 60,@{h[3]} 40,@{h[3]} fill
              polygon 60,0 80,0 80,@{h[4]} 60,@{h[4]} fill
              text 10,@{h[1] + 65} "@{h[1]}"
              text 30,@{h[2] + 65} "@{h[2]}"
              text 50,@{h[3] + 65} "@{h[3]}"
              text 70,@{h[4] + 65} "@{h[4]}"
        number:
          answer: A + h[2] + C
          slips:
            - value: h[1] + h[2] + h[3]
              why: The range covers only part of the buckets at its two ends.
            - value: sum(h) * (hi - lo) / 80
              why: That spreads the rows evenly over all the weights, ignoring the histogram's shape.
        run:
          python: |
            print(sum(@{h}[w // 20] for w in range(@{lo}, @{hi})) / 20)
        steps:
          - title: Find how much of each bucket the range covers
            text: |
              It takes @{20 - lo} of the first bucket's 20 units, all of the second, and @{hi - 40} units of the third.
          - title: Scale the two partial buckets
            text: |
              Rows are assumed to be in proportion to width.
              $$\begin{aligned} @{h[1]} \times \frac{@{20 - lo}}{20} &= @{A} \\ @{h[3]} \times \frac{@{hi - 40}}{20} &= @{C} \end{aligned}$$
          - title: Add the whole bucket between them
            text: |
              The estimate is $@{A} + @{h[2]} + @{C} = @{A + h[2] + C}$ rows.
        takeaway: Count inner buckets in full, and end buckets in proportion.
      - id: break-even-selectivity
        title: When an index stops paying
        skill: 2
        kind: chain
        variants:
          - {P: 2000, r: 50, k: 4}
          - {P: 5000, r: 20, k: 4}
          - {P: 3000, r: 25, k: 10}
        prompt: |
          A table has @{P} pages of @{r} rows each. A full scan costs 1 unit per page. An unclustered index makes one random read per matching row, at @{k} units each. Ignore the index's own pages.

          What percent of the rows must match for the two plans to cost the same?
        number:
          answer: 100 / (r * k)
          unit: '%'
          slips:
            - value: 100 / k
              why: That charges the index per page of matches, but it pays for every row.
            - value: 100 / r
              why: That prices a random read the same as a sequential one.
        verify: near(answer / 100 * P * r * k, P)
        steps:
          - title: Write the cost of each plan
            text: |
              The scan always costs @{P}. With $m$ matches, the index costs $@{k}m$.
          - title: Find the number of matches at which they tie
            text: |
              That is $@{P}/@{k} = @{P / k}$ rows.
          - title: Express it as a share of the table
            text: |
              There are @{commas(P * r)} rows, so the index wins only below this percent.
              $$100 \times \frac{@{P / k}}{@{P * r}} = @{100 / (r * k)}$$
        takeaway: An unclustered index beats a scan only when a very small share of the rows match.
      - id: cheapest-access-path
        title: Four ways into one table
        skill: 2
        kind: chain
        variants:
          - {P: 1000, r: 50, a: 20, b: 1, c: 5}
          - {P: 4000, r: 40, a: 30, b: 2, c: 4}
        prompt: |
          A table has @{P} pages of @{r} rows. A query needs three tests to hold. The one on day keeps @{a}% of the rows, the one on shop @{b}%, and the one on item @{c}%.

          Each plan uses at most one index. Ignore index pages, and charge an unclustered index one page per row fetched. Order the plans from fewest reads to most.
        order:
          - text: The clustered index on day
            why: It reads @{P * a / 100} neighboring pages.
          - text: The unclustered index on shop
            why: It fetches @{P * r * b / 100} rows, at a page each.
          - text: A full scan of the table
            why: It reads all @{P} pages once.
          - text: The unclustered index on item
            why: It fetches @{P * r * c / 100} rows, which is more than the table has pages.
        verify: a / 100 < r * b / 100 and r * b / 100 < 1 and 1 < r * c / 100
        steps:
          - title: Decide which test limits the reading in each plan
            text: |
              Only the indexed one does. The other two are checked after a row has been fetched.
          - title: Cost the plans that read page by page
            text: |
              The scan reads @{P} pages, and the clustered index reads @{a}% of them, or @{P * a / 100}.
          - title: Cost the plans that read row by row
            text: |
              Of @{commas(P * r)} rows, the shop index fetches @{P * r * b / 100} and the item index @{P * r * c / 100}. One beats the scan, and the other loses to it.
        takeaway: The most selective index is not always the cheapest, because clustering matters too.
  - id: sorting-and-joining
    title: Sorting and Joining
    cards:
      - title: Sorting more than fits in memory
        text: |
          With $B$ buffer pages, an **external merge sort** first sorts $B$ pages at a time into **runs**. Each later pass merges up to $B - 1$ runs into one, since one buffer is needed for output.

          With 4 buffers, 36 pages become 9 runs, then 3, then 1. That is three passes. Each pass reads and writes every page, so the sort makes $2 \times 36 \times 3 = 216$ page transfers.
      - title: Three ways to join
        text: |
          Let the inputs have $M$ and $N$ pages, and ignore writing the result.

          - **Block nested loops** reads the outer input once, in blocks of $B - 2$ pages, and scans the inner once per block. It can test any condition.
          - **Merge join** reads two sorted inputs together, costing about $M + N$, plus any sorting. Its output is sorted too.
          - **Hash join** needs an equality. It costs $M + N$ if one input fits in memory. Otherwise, one round of partitioning reads, writes and rereads both, for $3(M + N)$.
    problems:
      - id: join-for-the-job
        title: A join method for each case
        skill: 4
        prompt: |
          No indexes exist. Match each join to the method that suits it best.
        match:
          - left: Equal ids, with both huge inputs sorted by id
            right: Merge join
            why: The sorting is already done, so one read of each input is enough.
          - left: Equal ids, with large unsorted inputs, one of which fits in memory
            right: Hash join
            why: Each row of the other input needs just one probe of a table in memory.
          - left: Pairs of photos that pass an arbitrary similarity function
            right: Block nested loops
            why: Nothing can be hashed or sorted on, so every pair is tested.
        steps:
          - title: Check the kind of condition
            text: |
              Hashing and merging bring equal values together. An arbitrary function gives them nothing to work with, which leaves nested loops.
          - title: Look for order that is already there
            text: |
              Two sorted inputs can be merged in one pass with almost no memory, however large they are.
          - title: Use memory where there is no order
            text: |
              Hashing the input that fits avoids both sorting and comparing every pair of rows.
        takeaway: The condition, the existing order and the available memory together decide the join method.
      - id: transfers-in-a-sort
        title: The cost of an external sort
        skill: 3
        variants:
          - {N: 1000, B: 10, runs: [100, 12, 2, 1]}
          - {N: 400, B: 20, runs: [20, 2, 1]}
          - {N: 180, B: 6, runs: [30, 6, 2, 1]}
        let:
          p: count(runs)
        prompt: |
          An external merge sort has @{B} buffer pages and a file of @{N} pages. Its first pass makes runs of @{B} pages, and a merge keeps one buffer for output. Every pass reads and writes the whole file.

          How many page transfers does it make?
        number:
          answer: 2 * N * p
          slips:
            - value: 2 * N * (p - 1)
              why: That is one pass short, from merging @{B} runs at a time or from leaving out the pass that makes the runs.
            - value: N * p
              why: Each pass writes every page as well as reading it.
        verify: k = answer / (2 * N); B * (B - 1)^(k - 1) >= N and B * (B - 1)^(k - 2) < N
        steps:
          - title: Count the runs after the first pass
            text: |
              Each memory load becomes one run, so there are $@{N}/@{B} = @{N / B}$.
          - title: Merge until one run is left
            text: |
              Each pass divides the count by @{B - 1}, rounding up. The counts are @{runs}, which takes @{p} passes in all.
          - title: Charge for every pass
            text: |
              Each page goes in and out once per pass.
              $$2 \times @{N} \times @{p} = @{2 * N * p}$$
        takeaway: Even one run too many for a merge costs a whole extra pass.
      - id: block-nested-loops
        title: The better outer table
        skill: 4
        variants:
          - {M: 250, N: 1000, B: 52}
          - {M: 120, N: 900, B: 32}
          - {M: 300, N: 2000, B: 102}
        let:
          a: ceil(M / (B - 2))
          b: ceil(N / (B - 2))
        prompt: |
          A block nested-loop join has @{B} buffer pages, of which one is for the inner input and one for output. Its tables have @{N} and @{M} pages.

          With the better choice of outer table, how many pages does it read? Each scan of the inner table reads all of it.
        number:
          answer: M + a * N
          slips:
            - value: N + b * M
              why: That puts the larger table on the outside, which costs more here.
            - value: a * N
              why: The outer table has to be read once too.
            - value: M + M * N
              why: That scans the inner table for every outer page, instead of every block.
        run:
          python: |
            def reads(outer, inner):
                pages = range(outer)
                return sum(len(pages[s:s + @{B} - 2]) + inner for s in pages[::@{B} - 2])
            print(min(reads(@{M}, @{N}), reads(@{N}, @{M})))
        steps:
          - title: Cut each table into blocks
            text: |
              There are @{B - 2} buffers left for the outer table. The smaller table makes @{a} blocks, and the larger makes @{b}.
          - title: Cost the join with the smaller table outside
            text: |
              Read it once, and scan the other for each block.
              $$@{M} + @{a} \times @{N} = @{M + a * N}$$
          - title: Compare with the other way around
            text: |
              That costs $@{N} + @{b} \times @{M} = @{N + b * M}$, so the better plan reads @{M + a * N} pages.
        takeaway: The inner table is scanned once for every block of the outer table.
      - id: memory-for-two-passes
        title: Enough memory for two passes
        skill: 3
        kind: chain
        variants:
          - {N: 2500}
          - {N: 10000}
          - {N: 880}
        let:
          B: ceil((1 + sqrt(1 + 4 * N)) / 2)
        prompt: |
          A file of @{commas(N)} pages must be sorted in two passes. The first makes runs as long as memory, and the second merges them, with one buffer page per run and one for output. What is the fewest buffer pages that will do?
        number:
          answer: B
          slips:
            - value: B - 1
              why: That makes @{ceil(N / (B - 1))} runs, and leaves no buffer for the merge's output.
            - value: N / 2
              why: Two passes do not mean two runs. One merge can combine many.
        run:
          python: |
            print(next(b for b in range(3, 999) if len(range(0, @{N}, b)) + 1 <= b))
        steps:
          - title: Find the largest file that a given memory can handle
            text: |
              With $B$ buffers, one merge takes $B - 1$ runs of $B$ pages each. So we need
              $$B(B - 1) \ge @{N}$$
          - title: Try a value near the square root
            text: |
              With @{B - 1} buffers, the limit is $@{B - 1} \times @{B - 2} = @{(B - 1) * (B - 2)}$ pages, which falls short.
          - title: Go up until the file fits
            text: |
              One more gives $@{B} \times @{B - 1} = @{B * (B - 1)}$, so @{B} buffers are enough.
        takeaway: A two-pass sort needs memory of about the square root of the file's size in pages.
      - id: merge-against-hash
        title: A join with one input already sorted
        skill: 4
        kind: chain
        variants:
          - {M: 2000, N: 300, B: 30}
          - {M: 5000, N: 800, B: 40}
          - {M: 1500, N: 200, B: 25}
        prompt: |
          R has @{M} pages and is sorted on the join key, which is unique in R. S has @{N} unsorted pages. There are @{B} buffer pages.

          One plan fully sorts S to disk by external merge sort, and then runs a merge join. Another is a hash join that partitions both tables to disk once. Ignoring the result, how many page transfers does the merge plan save?
        number:
          answer: 3 * (M + N) - (4 * N + M + N)
          slips:
            - value: 2 * (M + N)
              why: That leaves out the cost of sorting S.
            - value: 2 * M
              why: That sorts S in one pass, but it does not fit in memory.
        run:
          python: |
            runs, merge = -(-@{N} // @{B}), 2 * @{N}
            while runs > 1:
                runs, merge = -(-runs // (@{B} - 1)), merge + 2 * @{N}
            hashed = sum(t for t in [@{M}, @{N}] for step in ["read", "write", "probe"])
            print(hashed - merge - @{M} - @{N})
        steps:
          - title: Cost the one sort that is needed
            text: |
              S makes @{N / B} runs, few enough for a single merge. Two passes of reading and writing cost $4 \times @{N} = @{4 * N}$.
          - title: Add the merge join
            text: |
              It reads each sorted table once, so this plan costs $@{4 * N} + @{M + N} = @{M + 5 * N}$.
          - title: Cost the hash join
            text: |
              It gains nothing from R's order. Both tables are read, written and read again: $3 \times @{M + N} = @{3 * (M + N)}$.
          - title: Take the difference
            text: |
              The merge plan saves $@{3 * (M + N)} - @{M + 5 * N} = @{2 * (M - N)}$ transfers.
        takeaway: A merge join gains most when the larger input is already in order.
  - id: rewriting-plans
    title: Rewriting Plans
    cards:
      - title: Shrink the data early
        text: |
          A **plan** is a tree in which rows flow up from the tables. Joins are costly, so move filters below them.

          Split a filter at each `AND`. With inner joins, a part can sink to the lowest point that has all its columns. Here the test on the year runs before the join. Columns can be dropped early too, provided that nothing **above** needs them for a join, a filter or the result.
        figures:
          - alt: Film flows through a filter on year and then into a join, whose other input is Studio.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.25; node [shape=box, height=0.35]
                f [label="year > 2000", color=orange]; j [label=Join, shape=ellipse]
                Film -> f -> j; Studio -> j
              }
      - title: Which join goes first
        text: |
          Inner joins give the same result in any order, so prefer the order with the smallest intermediate results. For an equality join, estimate
          $$\frac{\text{rows of R} \times \text{rows of S}}{\max(V_R, V_S)}$$
          Here each $V$ counts the distinct values in that table's join column. Tables of 100 and 60 rows, with 20 and 10 values, give $6000/20 = 300$ rows. Two tables with no condition between them give their full product.
    problems:
      - id: lowest-place-for-a-filter
        title: How far each filter can sink
        skill: 5
        prompt: |
          This plan uses inner joins on `Client(cid, city, cap)`, `Sale(cid, pid, qty)` and `Part(pid, color)`. A result row must pass all four tests. Match each to the lowest place where it can run.
        figures:
          - alt: Client and Sale feed Join 1. Join 1 and Part feed Join 2.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.25; node [shape=box, height=0.35]
                a [label="Join 1", shape=ellipse]; b [label="Join 2", shape=ellipse]
                Client -> a; Sale -> a; a -> b; Part -> b
              }
        match:
          - left: '`qty > 5`'
            right: Just above Sale
            why: It needs one column of one table.
          - left: "`city <> 'Rome'`"
            right: Just above Client
            why: A client can be ruled out before any join.
          - left: '`qty < cap`'
            right: Just above Join 1
            why: It compares a sale with its client.
          - left: "`cap > 90 OR color = 'red'`"
            right: Just above Join 2
            why: A row that fails one half may be saved by the other.
        steps:
          - title: Find the tables that each test mentions
            text: |
              The quantity comes from Sale, the city and cap from Client, and the color from Part. Tests on one table sit directly above it.
          - title: Place the comparison between two tables
            text: |
              The quantity and the cap first appear in the same row after Join 1.
          - title: Decide whether the remaining test can be split
            text: |
              Filtering clients on the cap alone would lose their red parts. The `OR` must wait for both columns, after Join 2.
        takeaway: An AND can be split and pushed down in pieces, but an OR across tables cannot.
      - id: columns-to-carry
        title: Columns that must reach a join
        skill: 5
        prompt: |
          This plan joins `Emp(id, name, dept, pay, age)` to `Dept(dept, cap)`. What is the smallest set of `Emp` columns that can be kept at the point marked with a question mark?
        figures:
          - alt: Emp passes through the filter age > 40 and then the marked point. It is joined to Dept on dept, filtered by pay > cap, and finally only name is returned.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.2; node [shape=box, height=0.3]
                a [label="age > 40"]; q [label="Keep ?", color=orange]; j [label="Join on dept"]; p [label="pay > cap"]; o [label="Return name"]
                Emp -> a -> q -> j -> p -> o; Dept -> j
              }
        choice:
          right: name, dept, pay
          wrong:
            - text: name, dept, pay, age
              why: The age has already been tested below that point, and nothing above uses it.
            - text: name, dept
              why: The pay is not returned, but the filter above the join still reads it.
            - text: id, name, pay
              why: The join matches on the department, not on the employee's key.
        steps:
          - title: Start at the top with what is returned
            text: |
              The result needs only the name.
          - title: Walk down to the marked point, adding what each operator reads
            text: |
              The upper filter needs the pay, and the join needs the department. The cap is not a column of Emp.
          - title: Drop everything else
            text: |
              The age was used lower down, and the id is never used. That leaves name, dept and pay.
        takeaway: At any point in a plan, keep exactly the columns that something above it uses.
      - id: join-size-estimate
        title: The likely size of a join
        skill: 6
        variants:
          - {r: 6000, s: 400, a: 200, b: 50}
          - {r: 9000, s: 200, a: 300, b: 40}
          - {r: 5000, s: 900, a: 250, b: 100}
        prompt: |
          There are @{r} clients spread evenly over @{a} cities, and @{s} shops spread evenly over @{b} of those cities. How many rows does a join of clients and shops on city produce?
        number:
          answer: r * s / a
          slips:
            - value: r * s / b
              why: That gives every client a match, but most cities have no shop.
            - value: r * s / (a * b)
              why: That is the number of pairs in one city.
        run:
          python: |
            from collections import Counter
            shops = Counter(k % @{b} for k in range(@{s}))
            print(sum(shops[k % @{a}] for k in range(@{r})))
        steps:
          - title: Choose the side on which every row has a match
            text: |
              Every shop is in a city with clients, so count from the shops.
          - title: Find the partners of one such row
            text: |
              Each city has $@{r}/@{a} = @{r / a}$ clients.
          - title: Multiply over that side
            text: |
              The join has $@{s} \times @{r / a} = @{r * s / a}$ rows.
        takeaway: Divide the product of the row counts by the larger number of distinct join values.
      - id: pages-after-pushdown
        title: Shrinking the input to a join
        skill: 5
        kind: chain
        variants:
          - {n: 200000, v: 10, a: 8, b: 32, c: 10}
          - {n: 120000, v: 4, a: 4, b: 16, c: 20}
          - {n: 400000, v: 25, a: 10, b: 40, c: 30}
        let:
          m: n / v
        prompt: |
          A query joins @{commas(n)} clients to their sales on client id, keeps one of @{v} equally common client regions, and returns only client names.

          A client's 200 bytes include an id of @{a}, a name of @{b} and a region of @{c}. With selection and projection pushed fully down, how many 4000-byte pages of client data enter the join?
        number:
          answer: m * (a + b) / 4000
          slips:
            - value: m * (a + b + c) / 4000
              why: The region can be dropped once it has been tested.
            - value: m * b / 4000
              why: The id is not returned, but the join needs it.
            - value: m * 200 / 4000
              why: That pushes down the filter but keeps whole rows.
        verify: near(answer * floor(4000 / (a + b)) * v, n)
        steps:
          - title: Apply the filter before the join
            text: |
              It mentions only clients, and keeps $@{n}/@{v} = @{m}$ of them.
          - title: Keep only the columns that are still needed
            text: |
              The join reads the id and the result shows the name. That is @{a + b} bytes, so a page holds @{4000 / (a + b)} rows.
          - title: Pack the narrow rows into pages
            text: |
              They fill $@{m}/@{4000 / (a + b)} = @{m * (a + b) / 4000}$ pages, against @{commas(n / 20)} for the whole table.
        takeaway: Selection cuts the number of rows and projection cuts their width, so the savings multiply.
      - id: best-join-order
        title: Ordering a chain of joins
        skill: 6
        kind: chain
        prompt: |
          Each box gives a table's rows. Each line is a join condition, labeled with the fraction of pairs that pass it, independently of the others.

          A plan joins two tables and then adds the others one at a time. Which order gives the smallest total for its two intermediate results?
        figures:
          - alt: A chain of tables. A has 20 rows, B has 1000, C has 5000 and D has 100. The fractions are 1/10 between A and B, 1/1000 between B and C, and 1/1000 between C and D.
            graph: |
              graph {
                ranksep=0.2; node [shape=box, height=0.3]
                A [label="A: 20"]; B [label="B: 1000"]; C [label="C: 5000"]; D [label="D: 100"]
                A -- B [label=" 1/10"]; B -- C [label=" 1/1000"]; C -- D [label=" 1/1000"]
              }
        choice:
          right: C, D, B, A
          wrong:
            - text: A, B, C, D
              why: Starting with the smallest table gives 2000 rows and then 10,000, because its condition is weak.
            - text: B, C, D, A
              why: That reaches the same 500 rows, but only after building 5000.
            - text: A, D, C, B
              why: The two smallest tables share no condition, so they give all 2000 pairs, and then 10,000 rows.
        run:
          python: |
            from math import prod
            n, f = dict(A=20, B=1000, C=5000, D=100), dict(AB=10, BC=1000, CD=1000)
            size = lambda s: prod(n[t] for t in s) / prod(v for e, v in f.items() if set(e) <= set(s))
            print(", ".join(min(["ABCD", "BCDA", "ADCB", "CDBA"], key=lambda o: size(o[:2]) + size(o[:3]))))
        steps:
          - title: Estimate each opening join
            text: |
              Multiply the two sizes by the fraction between them, if there is one. AB gives 2000, BC gives 5000, CD gives 500, and AD gives 2000.
          - title: Bring in the third table
            text: |
              Multiply by its size and by the fraction that connects it. Adding B to CD gives $500 \times 1000/1000 = 500$, as does adding D to BC. Adding C to AB or to AD gives 10,000.
          - title: Compare the totals
            text: |
              The final result is the same size for all, so only these matter.

              | Start | Total rows |
              |---|---|
              | C, D, B | 1000 |
              | B, C, D | 5500 |
              | A, B, C | 12,000 |
              | A, D, C | 12,000 |
        takeaway: Judge a join order by the sizes of its results, not by the sizes of its tables.
