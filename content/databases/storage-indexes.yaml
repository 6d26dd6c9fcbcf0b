skills:
  - Count the pages that a table needs
  - Choose row, column or document storage
  - Find a B+ tree's fan-out and height
  - Trace a range scan through a B+ tree
  - Compare clustered and unclustered page reads
  - Choose a hash, composite or covering index
lessons:
  - id: pages-and-layouts
    title: Pages and Layouts
    cards:
      - title: Data moves in pages
        text: |
          A database reads and writes whole **pages**, so we measure cost by counting them. Part of each page is a header, and each row may also need a small **slot** that records its position. In our model, a row never spans two pages.

          With 1000 usable bytes and 300 bytes per row, a page holds 3 rows, rounding **down**. Ten rows then need 4 pages, rounding **up**. A **fill factor** leaves some space free on purpose, for later growth.
      - title: Store together what you read together
        text: |
          A **row store** keeps each row's values side by side, so one page gives a whole record. It suits many small lookups and updates.

          A **column store** keeps each column in its own pages. A scan that needs 1 of 50 equally wide columns reads a fiftieth of the data, but rebuilding one record touches every column.

          A **document store** keeps an object and its nested parts together, and lets each object have different fields.
    problems:
      - id: layout-for-a-workload
        title: Three workloads
        skill: 2
        prompt: |
          Match each workload to the storage that suits it best.
        match:
          - left: Reading and updating single accounts, all with the same fields
            right: Row store
            why: Each operation finds its whole record on one page.
          - left: Totaling 2 of 80 fields over a billion sales
            right: Column store
            why: The other 78 fields are never read.
          - left: Loading whole product listings with nested, varying fields
            right: Document store
            why: Each listing is kept in one piece, with its own shape.
        steps:
          - title: Ask whether a request wants few records or few fields
            text: |
              The sales total wants two fields of every record, so storing by column avoids most of the reading. The others want whole records.
          - title: Ask whether the records share one flat shape
            text: |
              Accounts do, so they fit fixed rows that can be changed one at a time.
          - title: Consider what rows would cost for the rest
            text: |
              A nested listing would be spread over several tables and joined on every load. A document keeps it whole.
        takeaway: Pick the layout that puts the bytes for a typical request next to each other.
      - id: pages-for-a-table
        title: The size of a table in pages
        skill: 1
        variants:
          - {P: 4096, w: 296, n: 10000}
          - {P: 8192, w: 496, n: 25000}
          - {P: 4096, w: 176, n: 50000}
        let:
          k: floor((P - 96) / (w + 4))
        prompt: |
          A page has @{P} bytes, of which 96 are a header. Each row takes @{w} bytes plus a 4-byte slot, and cannot span pages. How many pages do @{commas(n)} rows need?
        number:
          answer: ceil(n / k)
          slips:
            - value: ceil(n * (w + 4) / (P - 96))
              why: That uses the leftover bytes of every page, which would split rows across pages.
            - value: floor(n / k)
              why: The last few rows need a page too, even though they do not fill it.
        run:
          python: |
            pages = free = 0
            for _ in range(@{n}):
                if free < @{w} + 4:
                    pages, free = pages + 1, @{P} - 96
                free -= @{w} + 4
            print(pages)
        steps:
          - title: Find the space available and the cost of a row
            text: |
              The header leaves @{P - 96} bytes, and a row with its slot uses @{w + 4}.
          - title: Fit whole rows into one page
            text: |
              There is room for @{k} rows, which use @{k * (w + 4)} bytes. The other @{P - 96 - k * (w + 4)} are too few for another.
          - title: Count the pages
            text: |
              The rows fill @{floor(n / k)} pages with @{mod(n, k)} left over, so @{ceil(n / k)} are needed.
        takeaway: Round rows per page down, and then round the number of pages up.
      - id: scan-two-columns
        title: Pages saved by storing columns
        skill: 2
        variants:
          - {n: 100000, w: 200, a: 4, b: 8}
          - {n: 200000, w: 100, a: 2, b: 8}
          - {n: 60000, w: 400, a: 20, b: 4}
        let:
          R: n * w / 4000
          A: n * a / 4000
          B: n * b / 4000
        prompt: |
          A table has @{commas(n)} rows of @{w} bytes, and a page holds 4000 bytes of data. A query groups every row by a column of @{a} bytes and sums another of @{b} bytes.

          With no compression or indexes, how many **fewer** pages does a column store read than a row store?
        number:
          answer: R - A - B
          slips:
            - value: R - B
              why: The grouping column has to be read as well as the one being summed.
            - value: A + B
              why: That is what the column store reads, not what it saves.
        verify: near(answer * 4000 / n + a + b, w)
        steps:
          - title: Find what the row store has to read
            text: |
              The two fields are on every page, so it reads the whole table. At @{4000 / w} rows a page, that is @{R} pages.
          - title: Size the columns that the query uses
            text: |
              A page holds @{4000 / a} grouping values or @{4000 / b} summed ones. Those columns take @{A} and @{B} pages.
          - title: Compare the two scans
            text: |
              The saving is $@{R} - (@{A} + @{B}) = @{R - A - B}$ pages.
        takeaway: A column store pays for every column that a query mentions, and for no others.
      - id: room-to-grow
        title: Growth before the file grows
        skill: 1
        kind: chain
        variants:
          - {w: 300, f: 70, n: 9000}
          - {w: 150, f: 80, n: 8400}
          - {w: 350, f: 60, n: 3900}
        let:
          k: floor(80 * f / w)
          m: floor(8000 / w)
          P: n / k
        prompt: |
          Pages have 8000 usable bytes, and rows take @{w} bytes each and cannot span pages. A load of @{n} rows fills each page as far as it can without passing @{f}% of that space.

          Later inserts may use all the space. How many fit before a new page is needed?
        number:
          answer: P * (m - k)
          slips:
            - value: n * (100 - f) / 100
              why: The free share is a share of each page's space, not of the rows that were loaded.
            - value: floor((P * 8000 - n * w) / w)
              why: That pools the free bytes of different pages, but a row must fit within one.
        run:
          python: |
            pages = [0]
            for _ in range(@{n}):
                if pages[-1] + @{w} > 80 * @{f}:
                    pages.append(0)
                pages[-1] += @{w}
            print(sum((8000 - used) // @{w} for used in pages))
        steps:
          - title: Find how many rows the load puts on a page
            text: |
              It may use @{80 * f} bytes, which is enough for @{k} whole rows.
          - title: Count the pages that it creates
            text: |
              There are $@{n}/@{k} = @{P}$.
          - title: Fill each one to its real capacity
            text: |
              The full 8000 bytes hold @{m} whole rows, so each page can take @{m - k} more. That makes $@{P} \times @{m - k} = @{P * (m - k)}$ inserts.
        takeaway: A lower fill factor costs pages now and leaves room for rows later.
      - id: mixed-workload
        title: Where two layouts break even
        skill: 2
        kind: chain
        variants:
          - {c: 11, p: 500, u: 3}
          - {c: 21, p: 1000, u: 4}
          - {c: 9, p: 800, u: 2}
        prompt: |
          A table has @{c} columns. It takes @{c * p} pages as rows, or @{p} pages per column as columns. Each day, one report scans @{u} columns in full.

          Fetching a whole record reads 1 page from rows, or 1 page per column from columns. With nothing cached, at how many fetches a day do both layouts read equally many pages?
        number:
          answer: (c - u) * p / (c - 1)
          slips:
            - value: (c - u) * p / c
              why: A fetch costs the row store a page too, so the difference is only @{c - 1}.
            - value: c * p / (c - 1)
              why: The report is not free in the column store. It still reads @{u} columns.
        verify: near(c * p + answer, u * p + answer * c)
        steps:
          - title: Find what columns save on the report
            text: |
              Rows cost all @{c * p} pages, and columns cost $@{u} \times @{p} = @{u * p}$. The saving is @{(c - u) * p}.
          - title: Find what columns lose on each fetch
            text: |
              Rebuilding a record takes @{c} pages instead of 1, which is @{c - 1} extra.
          - title: Let the losses use up the saving
            text: |
              That takes $@{(c - u) * p}/@{c - 1} = @{(c - u) * p / (c - 1)}$ fetches. With more, the row store wins.
        takeaway: The better layout depends on the mix of wide scans and whole-record fetches.
  - id: b-plus-trees
    title: B+ Trees
    cards:
      - title: Signposts above, entries below
        text: |
          A **B+ tree** keeps all its entries in sorted **leaves**, each linked to the next. Every node is one page. The keys in higher nodes are only signposts: go left of one for smaller values, and right for equal or larger ones.

          For a range, descend **once** to where its low end belongs. Then follow the leaf links until you see a key beyond its high end. Here, a scan from 3 to 7 reads the root and the first two leaves.
        figures:
          - alt: A root with keys 6 and 11 points to three linked leaves, holding 2 and 4, then 6 and 9, then 11 and 14.
            graph: |
              digraph {
                ranksep=0.35; nodesep=0.3; node [shape=box, height=0.35]
                r [label="6, 11"]; a [label="2, 4"]; b [label="6, 9"]; c [label="11, 14"]
                r -> {a b c}; {rank=same; a -> b -> c [color=orange]}
              }
      - title: Wide trees are short
        text: |
          A node with $f$ child pointers needs $f - 1$ keys to separate them. The largest $f$ that fits in a page is the **fan-out**.

          To size a fully packed tree, count the leaves, and then keep dividing by the fan-out, rounding up, until one node is left. With 500 leaves and a fan-out of 30, the levels have 500, 17 and 1 nodes. A lookup reads one page on each level, unless that page is already in memory.
    problems:
      - id: fan-out-of-a-page
        title: Children of one node
        skill: 3
        variants:
          - {P: 4000, k: 16, p: 8}
          - {P: 8000, k: 30, p: 6}
          - {P: 2000, k: 22, p: 8}
        let:
          f: floor((P + k) / (k + p))
        prompt: |
          An internal node of a B+ tree has @{P} bytes for keys and child pointers. A key takes @{k} bytes, and a pointer takes @{p}. What is the most children that it can have?
        number:
          answer: f
          slips:
            - value: f - 1
              why: That is the number of keys. There is one more pointer than there are keys.
            - value: floor(P / k)
              why: That leaves no room for the pointers.
        verify: answer * p + (answer - 1) * k <= P and (answer + 1) * p + answer * k > P
        steps:
          - title: Relate the number of keys to the number of children
            text: |
              Keys sit between pointers, so $f$ children need $f - 1$ keys.
          - title: Require them to fit
            text: |
              Their bytes cannot exceed the space.
              $$\begin{aligned} @{p}f + @{k}(f - 1) &\le @{P} \\ @{p + k}f &\le @{P + k} \end{aligned}$$
          - title: Take the largest whole number
            text: |
              With @{f} children the node uses @{f * (p + k) - k} bytes, and another child would need @{p + k} more.
        takeaway: Shorter keys give a higher fan-out, and so a shallower tree.
      - id: path-of-a-range-scan
        title: The route of a range scan
        skill: 4
        prompt: |
          This B+ tree is searched for the keys from 24 to 55, in ascending order. Its leaves are linked from left to right. Order these nodes as they are read.
        figures: &tree
          - alt: The root 40 has children 20 and 60. Under 20 are the leaves (5, 12) and (20, 31). Under 60 are the leaves (40, 48) and (60, 75). Each leaf links to the next.
            graph: |
              digraph {
                ranksep=0.3; nodesep=0.25; node [shape=box, height=0.35, margin=0.05]
                r [label="40"]; p [label="20"]; q [label="60"]
                a [label="5, 12"]; b [label="20, 31"]; c [label="40, 48"]; d [label="60, 75"]
                r -> {p q}; p -> {a b}; q -> {c d}; {rank=same; a -> b -> c -> d [color=orange]}
              }
        order:
          - text: The node with only 40
            why: Every search starts at the root.
          - text: The node with only 20
            why: The low end, 24, is less than 40.
          - text: The node with 20 and 31
            why: The low end is at least 20.
          - text: The node with 40 and 48
            why: It is reached by the link from the previous leaf.
          - text: The node with 60 and 75
            why: The last key seen, 48, was still inside the range.
        steps:
          - title: Descend using only the low end
            text: |
              Since 24 is below 40, go left. Since it is above 20, go right, to the leaf with 20 and 31.
          - title: Move along the leaves
            text: |
              After taking 31, follow the link and take 40 and 48. The scan never climbs back up.
          - title: Find out how the scan knows to stop
            text: |
              The next leaf might begin with a key up to 55, so it is read. Its 60 ends the scan.
        takeaway: A range scan goes down once and then sideways.
      - id: pages-in-a-range-scan
        title: The cost of a short range
        skill: 4
        variants:
          - {lo: 15, hi: 45, start: 5 and 12, stop: 48, links: 2}
          - {lo: 33, hi: 44, start: 20 and 31, stop: 48, links: 1}
          - {lo: 14, hi: 50, start: 5 and 12, stop: 60, links: 3}
        prompt: |
          A scan for the keys from @{lo} to @{hi} descends to the leaf where @{lo} would belong. It then follows leaf links until it sees a key above @{hi}. How many nodes does it read, including the root?
        figures: *tree
        number:
          answer: 3 + links
          slips:
            - value: 2 + links
              why: That skips a leaf with no matching key, but the scan must read a leaf to learn that.
            - value: 3 * (links + 1)
              why: That starts from the root again for each leaf, instead of using the links.
        run:
          python: |
            leaves = [[5, 12], [20, 31], [40, 48], [60, 75]]
            reads = 2
            for leaf in leaves[sum(@{lo} >= s for s in [20, 40, 60]):]:
                reads += 1
                if leaf[-1] > @{hi}:
                    break
            print(reads)
        steps:
          - title: Follow the signposts for the low end
            text: |
              The value @{lo} is below 40 and @{lo < 20 ? "below" : "above"} 20. So three reads reach the leaf with @{start}, although neither key is in range.
          - title: Walk right until a key is too large
            text: |
              The first key above @{hi} is @{stop}, which is @{plural(links, "link")} away.
          - title: Add the two parts of the route
            text: |
              Each link costs one read, so the total is $3 + @{links} = @{3 + links}$.
        takeaway: A scan can read a leaf at either end of its range without finding a match there.
      - id: levels-of-an-index
        title: Levels in a large index
        skill: 3
        kind: chain
        variants:
          - {n: 3000000, c: 50, f: 200, levels: [60000, 300, 2, 1]}
          - {n: 40000000, c: 20, f: 100, levels: [2000000, 20000, 200, 2, 1]}
          - {n: 60000, c: 40, f: 300, levels: [1500, 5, 1]}
        prompt: |
          A B+ tree holds @{commas(n)} entries. A leaf holds up to @{c}, and an internal node has up to @{f} children. What is the fewest levels that it can have, counting both the root and the leaves?
        number:
          answer: count(levels)
          slips:
            - value: count(levels) - 1
              why: That many levels hold at most @{commas(c * f^(count(levels) - 2))} entries. A leaf holds only @{c}, and the top level must be a single node.
        verify: c * f^(answer - 1) >= n and c * f^(answer - 2) < n
        steps:
          - title: Pack the entries into leaves
            text: |
              Full leaves give the shortest tree. At @{c} entries each, there are @{commas(n / c)}.
          - title: Build each level on the one below
            text: |
              Divide by @{f} and round up each time. Above the leaves, the node counts are @{levels[2:count(levels)]}.
          - title: Stop at a single node and count
            text: |
              That node is the root. With the leaves, there are @{count(levels)} levels.
        takeaway: Each extra level multiplies a tree's capacity by the fan-out.
      - id: memory-for-upper-levels
        title: Keeping the top of a tree in memory
        skill: 3
        kind: chain
        variants:
          - {n: 8000000, c: 100, f: 200}
          - {n: 6000000, c: 200, f: 100}
          - {n: 1000000, c: 80, f: 50}
        let:
          L: n / c
        prompt: |
          A B+ tree has @{commas(n)} unique keys, packed @{c} to a leaf. Every internal node but the root has @{f} children.

          How many pages must stay in memory so that any lookup reads only its leaf from disk?
        number:
          answer: L / f + L / f^2 + 1
          slips:
            - value: 3
              why: That covers the path to one leaf, but different lookups take different paths.
            - value: L / f
              why: That is only the level just above the leaves. The levels over it are needed too.
        run:
          python: |
            level, held = range(@{n} // @{c}), 0
            while len(level) > 1:
                level = level[::@{f}]
                held += len(level)
            print(held)
        steps:
          - title: Decide which nodes have to be in memory
            text: |
              Every internal node is on the path to some leaf, so all of them are needed.
          - title: Size the levels from the bottom
            text: |
              There are @{commas(L)} leaves. Dividing by @{f} gives @{L / f} parents, and then @{L / f^2} nodes under the root.
          - title: Add everything above the leaves
            text: |
              That is $@{L / f} + @{L / f^2} + 1 = @{L / f + L / f^2 + 1}$ pages, a tiny share of the index.
        takeaway: Nearly all of a B+ tree is leaves, so a little memory can hold all the rest.
  - id: choosing-an-index
    title: Choosing an Index
    cards:
      - title: Clustered or scattered
        text: |
          An index is **clustered** if the table's rows are stored in its order. Neighboring keys then share data pages, so 60 matches at 20 rows a page lie on just 3 or 4 pages. A table can have only one such order.

          With an **unclustered** index, each entry may point to a different page. Those 60 matches can cost 60 reads, and a page may be read again if it has left memory.
      - title: Hash, composite and covering
        text: |
          A **hash index** finds an exact value of its whole key in about one read, but keeps no order.

          A **composite** B+ tree on (a, b) sorts by a, and by b within each a, like surnames and first names. Matches lie side by side when the leading columns are tested for equality and the next for a range.

          An index **covers** a query if it holds every column that the query uses. The table's pages can then be skipped.
    problems:
      - id: index-for-each-query
        title: An index for each filter
        skill: 6
        prompt: |
          Match each search to the index that finds its rows in the fewest reads.
        match:
          - left: One exact email address
            right: Hash on (email)
            why: Equality on the whole key goes straight to one bucket.
          - left: Emails that start with "jo"
            right: B+ tree on (email)
            why: A prefix is a range, and hashing would scatter it.
          - left: One city, with ages 30 to 40
            right: B+ tree on (city, age)
            why: Within one city, the entries run in age order.
          - left: Ages over 99, in any city
            right: B+ tree on (age, city)
            why: Only a tree that leads with age keeps these together.
        steps:
          - title: Separate exact searches from ranges
            text: |
              Similar emails have unrelated hash values. So the hash index suits the exact address, and the prefix needs a sorted tree.
          - title: Picture the order of each composite index
            text: |
              In (city, age), each city has its own run of ages. In (age, city), each age has its own run of cities.
          - title: Choose the order that makes the matches adjacent
            text: |
              One city's age range is a single stretch of (city, age). The oldest people everywhere are a single stretch of (age, city).
        takeaway: An index helps most when the entries that you want are next to each other.
      - id: clustered-saving
        title: A range through a clustered index
        skill: 5
        variants:
          - {m: 600, r: 40}
          - {m: 1000, r: 25}
          - {m: 450, r: 50}
        prompt: |
          A range matches @{m} rows of a huge table, whose pages are full at @{r} rows each. In the **worst** case, how many data pages does a clustered index read for it? Do not count index pages.
        number:
          answer: m / r + 1
          slips:
            - value: m / r
              why: That is the best case, in which the range starts at the top of a page.
            - value: m
              why: One page per row is the worst case for an unclustered index.
        run:
          python: |
            print(max(len({(s + k) // @{r} for k in range(@{m})}) for s in range(@{r})))
        steps:
          - title: Use what clustering says about where the rows are
            text: |
              They are consecutive, so they take up $@{m}/@{r} = @{m / r}$ pages' worth of space.
          - title: Choose the least helpful starting point
            text: |
              If the range begins partway down a page, its end spills onto one more. That makes @{m / r + 1} pages.
          - title: Compare with scattered rows
            text: |
              An unclustered index could need @{m} reads for the same rows, one for each.
        takeaway: A clustered range costs about one read per page of matches, and an unclustered one up to a read per match.
      - id: follow-the-pointers
        title: Fetching rows in key order
        skill: 5
        kind: chain
        variants:
          - {p: [1, 2, 1, 3, 2, 3], miss: [1, 2, 4, 5], story: 'Page 1 is reused, so page 3 pushes out page 2. Page 2 then has to be read again and pushes out page 1, leaving page 3 for the last entry'}
          - {p: [1, 2, 3, 1, 2, 3], miss: [1, 2, 3, 4, 5, 6], story: 'Page 3 pushes out page 1, just before it is needed. Reading page 1 pushes out page 2, and reading page 2 pushes out page 3'}
          - {p: [1, 2, 3, 2, 1, 3], miss: [1, 2, 3, 5, 6], story: 'Page 3 pushes out page 1, and page 2 is reused. Reading page 1 again then pushes out page 3, which the last entry needs'}
        prompt: |
          An unclustered index scan follows these six entries from left to right, fetching the data page under each. Memory holds **two** data pages, starts empty, and drops the least recently used one when it needs room.

          How many data pages are read from disk?
        figures:
          - alt: The index entries with keys 1 to 6 point to the data pages @{p[1]}, @{p[2]}, @{p[3]}, @{p[4]}, @{p[5]} and @{p[6]}, in that order.
            diagram: |
              text -0.2,2 "key" left
              text -0.2,0.2 "page" left
              rect 0,1.5 1,2.5 "1"
              rect 1,1.5 2,2.5 "2"
              rect 2,1.5 3,2.5 "3"
              rect 3,1.5 4,2.5 "4"
              rect 4,1.5 5,2.5 "5"
              rect 5,1.5 6,2.5 "6"
              arrow 0.5,1.5 0.5,0.6 gray
              arrow 1.5,1.5 1.5,0.6 gray
              arrow 2.5,1.5 2.5,0.6 gray
              arrow 3.5,1.5 3.5,0.6 gray
              arrow 4.5,1.5 4.5,0.6 gray
              arrow 5.5,1.5 5.5,0.6 gray
              text 0.5,0.2 "@{p[1]}" orange
              text 1.5,0.2 "@{p[2]}" orange
              text 2.5,0.2 "@{p[3]}" orange
              text 3.5,0.2 "@{p[4]}" orange
              text 4.5,0.2 "@{p[5]}" orange
              text 5.5,0.2 "@{p[6]}" orange
              height 110
        number:
          answer: count(miss)
          slips:
            - value: 3
              why: That reads each page once, which needs room for all three or the pointers sorted by page.
        run:
          python: |
            held, reads = [], 0
            for p in @{p}:
                reads += p not in held
                held = ([q for q in held if q != p] + [p])[-2:]
            print(reads)
        steps:
          - title: Fill the empty memory
            text: |
              The first two entries read pages 1 and 2.
          - title: Track which page leaves at each later read
            text: |
              @{story}.
          - title: Count the trips to disk
            text: |
              They happen for the keys @{miss}, which makes @{count(miss)}. Rows stored in key order would need each of the three pages only once.
        takeaway: An unclustered scan can read more pages than the matching rows occupy.
      - id: entries-scanned
        title: Columns in the less helpful order
        skill: 6
        kind: chain
        variants:
          - {s: 50, k: 20, d: 7}
          - {s: 40, k: 10, d: 5}
          - {s: 30, k: 25, d: 4}
        prompt: |
          Each of @{s} shops makes @{k} sales a day. A B+ tree on (day, shop) has one entry per sale. A query wants shop 12's sales on @{d} consecutive days.

          The scan runs from the first matching entry to the last without skipping. How many entries is that, including both ends?
        number:
          answer: (d - 1) * s * k + k
          slips:
            - value: d * k
              why: Those are just the matches. They would be adjacent in an index on (shop, day).
            - value: d * s * k
              why: That includes the shops before 12 on the first day and after 12 on the last, which lie outside the stretch.
        run:
          python: |
            index = sorted((d, s) for s in range(1, @{s} + 1) for d in range(@{d}) for _ in range(@{k}))
            hits = [n for n, e in enumerate(index) if e[1] == 12]
            print(hits[-1] - hits[0] + 1)
        steps:
          - title: Picture the order of the entries
            text: |
              Each day lists all the shops in turn, taking $@{s} \times @{k} = @{s * k}$ entries. Shop 12 has one short block in each day.
          - title: Measure from its first block to its last
            text: |
              The last block starts @{d - 1} whole days after the first, which is @{(d - 1) * s * k} entries later.
          - title: Include the last block
            text: |
              The scan covers $@{(d - 1) * s * k} + @{k} = @{(d - 1) * s * k + k}$ entries to find only @{d * k} matches.
        takeaway: Put the column tested for equality before the column tested for a range.
      - id: cover-and-sort
        title: One index to do everything
        skill: 6
        kind: chain
        prompt: |
          A query returns the day and total of one client's ten earliest orders, sorted by day. Which B+ tree index lets it read just ten entries, with no sorting and no visit to the table?
        choice:
          right: (client, day, total)
          wrong:
            - text: (client, total, day)
              why: That covers the query, but a client's entries are in order of total, so all must be read and sorted.
            - text: (day, client, total)
              why: The days are in order, but every other client's entries are mixed in among them.
            - text: (client, day, order id)
              why: That finds the right ten entries, but their totals must be fetched from the table.
        steps:
          - title: Bring the matching entries together
            text: |
              The client is tested for equality, so it leads the index.
          - title: Make their order the one that is wanted
            text: |
              With the day next, that client's first ten entries are the ten earliest orders.
          - title: Add what the result still needs
            text: |
              The total is only displayed. Placing it last covers the query without disturbing the order.
        takeaway: List equality columns first, then the sort column, and then columns that are only returned.
