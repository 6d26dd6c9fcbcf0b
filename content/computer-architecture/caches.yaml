skills:
  - Judge the spatial and temporal locality of a loop
  - Split an address into tag, index and offset
  - Trace hits and misses through a cache
  - Tell compulsory, capacity and conflict misses apart
  - Count memory writes under each write policy
  - Find the average access time of a cache hierarchy
lessons:
  - id: blocks-and-addresses
    title: Blocks and Addresses
    cards:
      - title: Why a small memory is enough
        text: |
          A **cache** keeps copies of recently used **blocks** of memory. An access that finds its block is a **hit**, and a **miss** fetches the whole block.

          This pays off in two ways. **Temporal locality** is using the same data again soon. **Spatial locality** is using its neighbors. With 8 elements in a block, reading a long array in order misses only once in 8 reads. C stores a two-dimensional array row by row, so neighbors in a column are far apart in memory.
      - title: Three fields in an address
        text: |
          A cache is divided into **sets**. Each holds one block if the cache is **direct-mapped**, or $w$ blocks if it is **$w$-way set-associative**.

          An address's low bits, the **offset**, pick a byte within the block. The next bits, the **index**, pick the set. The rest are the **tag**, which is stored to tell apart the blocks that share a set. Blocks of $2^4$ bytes in $2^6$ sets leave $32 - 6 - 4 = 22$ tag bits. One KiB is 1024 bytes.
        figures:
          - alt: A 32-bit address has a 22-bit tag on the left, a 6-bit index in the middle and a 4-bit offset on the right.
            diagram: |
              height 70
              rect 0,0 5.5,1.2 "Tag" blue fill
              rect 5.5,0 8,1.2 "Index" orange fill
              rect 8,0 10,1.2 "Offset" green fill
              text 2.75,0 "22 bits" below
              text 6.75,0 "6 bits" below
              text 9,0 "4 bits" below
    problems:
      - id: kinds-of-locality
        title: Four patterns of access
        skill: 1
        prompt: |
          An array `A` has 4-byte elements, and cache blocks are 64 bytes. A loop makes one read for each `i` from 0 to 9999. Match each read to the locality that the cache can exploit.
        match:
          - left: '`A[i]`'
            right: Spatial only
            why: Each element is read once, but 16 neighbors share a block.
          - left: '`A[100 * (i % 2)]`'
            right: Temporal only
            why: Two distant elements are read again and again, and their neighbors never are.
          - left: '`A[i % 32]`'
            right: Both kinds
            why: It sweeps the same 32 adjacent elements repeatedly.
          - left: '`A[100 * i]`'
            right: Neither kind
            why: Every read is in a new block, 400 bytes from the last.
        steps:
          - title: Write out the first few indexes
            text: |
              They run 0, 1, 2 for `i`, and 0, 100, 200 for `100 * i`. With `i % 2` they alternate between 0 and 100, and with `i % 32` they restart after 31.
          - title: Look for repeats
            text: |
              Only the two patterns with a remainder return to an element, so only they have temporal locality.
          - title: Look for neighbors in one block
            text: |
              A block holds $64/4 = 16$ elements. Steps of 1 use them all, and steps of 100 use just one.
        takeaway: Temporal locality reuses an element, and spatial locality uses the rest of its block.
      - id: set-of-an-address
        title: Where an address goes
        skill: 2
        variants:
          - {A: 1230, B: 16, S: 32}
          - {A: 2900, B: 32, S: 16}
          - {A: 5003, B: 64, S: 8}
        let:
          k: floor(A / B)
        prompt: |
          A direct-mapped cache has @{S} sets, numbered from 0, and @{B}-byte blocks. Which set holds the byte at decimal address @{A}?
        number:
          answer: mod(k, S)
          slips:
            - value: mod(A, S)
              why: That takes the index from the lowest bits of the address, which belong to the offset.
            - value: k
              why: That is the block's number in memory. It must still wrap around the @{S} sets.
            - value: floor(k / S)
              why: That quotient is the tag. The set is the remainder.
        verify: answer == bitAnd(rightArithShift(A, round(log2(B))), S - 1)
        steps:
          - title: Remove the offset
            text: |
              All the bytes of a block travel together, so find which block this is.
              $$@{A} = @{k} \times @{B} + @{mod(A, B)}$$
          - title: Wrap the block number around the sets
            text: |
              Consecutive blocks go to consecutive sets, starting over after @{S}.
              $$@{k} = @{floor(k / S)} \times @{S} + @{mod(k, S)}$$
          - title: Name the three fields
            text: |
              The byte is in set @{mod(k, S)}, with tag @{floor(k / S)} and offset @{mod(A, B)}.
        takeaway: The set is the block number, not the byte address, modulo the number of sets.
      - id: tag-width
        title: The width of a tag
        skill: 2
        kind: chain
        variants:
          - {K: 32, w: 4, B: 64}
          - {K: 16, w: 8, B: 32}
          - {K: 256, w: 2, B: 64}
        let:
          N: K * 1024 / B
          x: round(log2(N / w))
          o: round(log2(B))
        prompt: |
          A cache holds @{K} KiB of data in @{B}-byte blocks, with @{w} blocks in each set. Memory has 32-bit byte addresses, and 1 KiB is 1024 bytes. How many bits are in each tag?
        figures:
          - alt: A 32-bit address is split into tag, index and offset. The fields are not to scale.
            diagram: |
              height 70
              rect 0,0 4,1.2 "Tag" blue fill
              rect 4,0 7,1.2 "Index" orange fill
              rect 7,0 10,1.2 "Offset" green fill
              dim 0,0 10,0 "32 bits, not to scale" below
        number:
          answer: 32 - x - o
          unit: bits
          slips:
            - value: 32 - log2(N) - o
              why: That gives every block its own index. The index picks only a set of @{w}.
            - value: 32 - x
              why: That leaves the offset bits in the tag.
        verify: 2^answer * K * 1024 / w == 2^32
        steps:
          - title: Count the sets
            text: |
              The cache has $@{K * 1024}/@{B} = @{N}$ blocks, which make $@{N}/@{w} = @{N / w}$ sets.
          - title: Size the index and the offset
            text: |
              Choosing among $@{N / w} = 2^@{x}$ sets takes @{x} bits. Choosing among $@{B} = 2^@{o}$ bytes takes @{o}.
          - title: Give the rest to the tag
            text: |
              It has $32 - @{x} - @{o} = @{32 - x - o}$ bits.
        takeaway: At a fixed size, more ways mean fewer sets, a shorter index and a longer tag.
      - id: strided-miss-rate
        title: A loop that skips elements
        skill: 1
        variants:
          - {s: 2, B: 64}
          - {s: 4, B: 32}
          - {s: 4, B: 64}
        let:
          n: B / (4 * s)
        prompt: |
          Array `A` has 4-byte elements, and `n` is very large. The cache starts empty and has @{B}-byte blocks, with no prefetching. Each pass makes one load and one store. What percent of those accesses miss?

          ```c
          for (i = 0; i < n; i += @{s})
            A[i] = A[i] + 1;
          ```
        number:
          answer: 50 / n
          unit: '%'
          slips:
            - value: 100 / n
              why: That counts only the loads. The stores are accesses too, and they all hit.
            - value: 200 / B
              why: That uses every element of each block, but the loop steps by @{s}.
        run:
          python: |
            blocks = [4 * k // @{B} for k in range(0, 4096, @{s}) for _ in "ls"]
            print(100 * len(set(blocks)) / len(blocks))
        steps:
          - title: Find how many passes share a block
            text: |
              Each pass moves on by $@{s} \times 4 = @{4 * s}$ bytes, so a block serves $@{B}/@{4 * s} = @{n}$ passes.
          - title: Count that block's accesses and misses
            text: |
              Those passes make @{2 * n} accesses. The first load misses and brings in the block, and all the rest hit.
          - title: Form the rate
            text: |
              Every block repeats this pattern.
              $$\frac{1}{@{2 * n}} = @{50 / n}\%$$
        takeaway: In one sweep through an array, the miss rate is one over the accesses made to each block.
      - id: columns-first
        title: Summing a matrix by columns
        skill: 1
        kind: chain
        variants:
          - {R: 100, C: 64, L: 64}
          - {R: 40, C: 128, L: 64}
          - {R: 48, C: 256, L: 32}
        prompt: |
          `A` has @{R} rows and @{C} columns, stored row by row from the start of a block. An empty, fully associative cache holds @{L} blocks of 8 elements, and evicts the least recently used. How many reads of `A` miss?

          ```c
          for (j = 0; j < @{C}; j++)
            for (i = 0; i < @{R}; i++)
              sum += A[i][j];
          ```
        choice:
          show: '@{commas(it)}'
          right: {value: 'R > L ? R * C : R * C / 8'}
          wrong:
            - value: 'R > L ? R * C / 8 : R * C'
              why: '@{R > L ? "That fetches each block once, but it is evicted before the next column can use it." : "That makes every read miss, but the blocks of one column all fit, so the next column hits."}'
            - value: R
              why: That counts only the first column. Later columns need blocks that it never touched.
            - value: C
              why: That is one miss per column, but each element of a column is in a different block.
        verify: 'reuse = countOf(g(k) = mod(k, 8) != 0, 0, C - 1) * R; answer + (R - 1 < L ? reuse : 0) == R * C'
        steps:
          - title: Count the blocks that one column touches
            text: |
              Successive reads are a whole row apart, so the inner loop touches @{R} different blocks.
          - title: Ask whether they survive until the next column
            text: |
              The cache holds @{L}. @{R > L ? "That is too few, so each block is evicted before its turn comes around again." : "They all fit, so the next seven columns hit in those same blocks."}
          - title: Total the misses
            text: |
              @{R > L ? "Every column" : "One column in eight"} misses on all its reads.
              $$@{R > L ? C : C / 8} \times @{R} = @{commas(R > L ? R * C : R * C / 8)}$$
        takeaway: Locality helps only if a block is used again before the cache has to evict it.
  - id: hits-and-misses
    title: Hits and Misses
    cards:
      - title: Trace each set separately
        text: |
          Divide a byte address by the block size, rounding down, to get its **block number**. Its set is that number modulo the number of sets. A **fully associative** cache has just one set.

          On a miss in a full set, **LRU** replacement evicts the least recently used block. A hit also counts as a use. With two sets of one block each, blocks 3, 4, 3, 5, 3 give miss, miss, hit, miss, miss, because 3 and 5 share set 1.
      - title: Three reasons for a miss
        text: |
          A miss is **compulsory** if its block has never been used before. Otherwise, imagine a fully associative LRU cache of the same size. If that would miss too, it is a **capacity** miss. If it would hit, it is a **conflict** miss, caused by crowding in one set.

          That imagined cache, with room for $n$ blocks, hits whenever fewer than $n$ other distinct blocks have been used since this one was last used.
    problems:
      - id: cure-for-each-miss
        title: Three programs that miss
        skill: 4
        prompt: |
          Three programs run on a 32 KiB direct-mapped cache. Match each to the kind of miss that it mostly suffers.
        match:
          - left: Reads a 10 MiB array once
            right: Compulsory
            why: Every miss is the first use of its block, so a larger cache would not help.
          - left: Sweeps a 1 MiB array 50 times
            right: Capacity
            why: After the first sweep, each block has been seen before but could not be kept.
          - left: Alternates between two words 32 KiB apart
            right: Conflict
            why: The two blocks share an index and evict each other from a nearly empty cache.
        steps:
          - title: Ask whether any block is revisited
            text: |
              The single sweep never returns to a block. Its misses are compulsory, however large the array is.
          - title: Ask whether the reused data could fit
            text: |
              A 1 MiB array is 32 times the size of the cache, so its 49 later sweeps suffer capacity misses.
          - title: Explain misses on data that does fit
            text: |
              Addresses one cache size apart map to the same set, so the two words conflict.
        takeaway: Classify a miss by asking whether the block is new, and then whether it could have been kept.
      - id: direct-mapped-trace
        title: Six reads of a direct-mapped cache
        skill: 3
        kind: chain
        variants:
          - {A: [4, 12, 68, 8, 20, 28], H: [0, 1, 0, 0, 0, 1]}
          - {A: [16, 36, 24, 100, 28, 104], H: [0, 0, 1, 0, 1, 1]}
          - {A: [52, 116, 56, 60, 8, 120], H: [0, 0, 0, 1, 0, 0]}
        let:
          K: floor(A / 16)
          L: '["Miss", "Hit"]'
        prompt: |
          This direct-mapped cache has four 16-byte blocks, and starts empty. A program reads the decimal byte addresses @{A}, in that order. How many of the reads **hit**?
        figures:
          - alt: Four sets, numbered 0 to 3, each hold one 16-byte block.
            diagram: |
              height 70
              rect 0,0 2.5,1.2 "16 B" blue
              rect 2.5,0 5,1.2 "16 B" blue
              rect 5,0 7.5,1.2 "16 B" blue
              rect 7.5,0 10,1.2 "16 B" blue
              text 1.25,1.2 "Set 0" above
              text 3.75,1.2 "Set 1" above
              text 6.25,1.2 "Set 2" above
              text 8.75,1.2 "Set 3" above
        number:
          answer: sum(H)
          slips:
            - value: '0'
              why: No address repeats, but a miss brings in all 16 bytes of its block.
            - value: 6 - count(setDistinct(mod(K, 4)))
              why: That counts a hit whenever the set is occupied. It must hold the same block.
        run:
          python: |
            tags, hits = {}, 0
            for a in @{A}:
                hits += tags.get(a >> 4 & 3) == a >> 6
                tags[a >> 4 & 3] = a >> 6
            print(hits)
        steps:
          - title: Turn the addresses into block numbers
            text: |
              Dividing by 16 and rounding down gives @{K}.
          - title: Compare each block with the last one in its set
            text: |
              The set is the block number modulo 4, and a miss replaces whatever was there.

              | Block | Set | Result |
              |---|---|---|
              | @{K[1]} | @{mod(K[1], 4)} | @{L[H[1] + 1]} |
              | @{K[2]} | @{mod(K[2], 4)} | @{L[H[2] + 1]} |
              | @{K[3]} | @{mod(K[3], 4)} | @{L[H[3] + 1]} |
              | @{K[4]} | @{mod(K[4], 4)} | @{L[H[4] + 1]} |
              | @{K[5]} | @{mod(K[5], 4)} | @{L[H[5] + 1]} |
              | @{K[6]} | @{mod(K[6], 4)} | @{L[H[6] + 1]} |
          - title: Count the hits
            text: |
              The trace has @{plural(sum(H), "hit")} and @{6 - sum(H)} misses.
        takeaway: A direct-mapped cache hits only if the last block to use that set was this one.
      - id: lru-order
        title: The next blocks to be evicted
        skill: 3
        prompt: |
          One set of a 4-way cache with LRU replacement starts empty. It receives accesses to blocks P, Q, R, S, P, T, R, Q. Order the blocks now in the set from least to most recently used.
        order:
          - text: Block P
            why: Its hit saved it from the first eviction, but three other blocks have been used since.
          - text: Block T
            why: It came in just after the hit on P, and evicted Q.
          - text: Block R
            why: It was loaded early, but its hit made it newer than T.
          - text: Block Q
            why: It was fetched again by the last access, and evicted S.
        run:
          python: |
            held = []
            for b in "PQRSPTRQ":
                held = [x for x in held if x != b][-3:] + [b]
            for b in held: print("Block " + b)
        steps:
          - title: Keep a list with the oldest use first
            text: |
              Four misses fill the set as P, Q, R, S. The hit on P moves it to the back: Q, R, S, P.
          - title: Evict from the front
            text: |
              T misses and replaces Q, giving R, S, P, T. The hit on R then gives S, P, T, R.
          - title: Handle the returning block
            text: |
              Q is no longer there, so it misses and replaces S. That leaves P, T, R, Q.
        takeaway: LRU ranks blocks by their last use, not by when they were loaded.
      - id: classify-last-access
        title: The reason for one miss
        skill: 4
        kind: chain
        variants:
          - {A: [1, 2, 5, 2, 5], z: 1, d: 2, key: conflict}
          - {A: [2, 3, 6, 0, 1], z: 2, d: 4, key: capacity}
          - {A: [0, 1, 2, 3, 4], z: 7, d: 0, key: compulsory}
        prompt: |
          A direct-mapped cache with four blocks starts empty. It is asked for block numbers @{A}, and then for block @{z}. What is that last access? Use a fully associative LRU cache of the same size as the standard.
        choice:
          pick: key
          options:
            - id: compulsory
              text: A compulsory miss
              why: Block @{z} was fetched by the very first access, so it is not new.
            - id: capacity
              text: A capacity miss
              why: '@{key == "conflict" ? "Only three different blocks are used, and the cache has room for four." : "The cache is full, but even an unlimited cache would miss a block that it has never seen."}'
            - id: conflict
              text: A conflict miss
              why: Another block does occupy its set, but a fully associative cache would have missed too.
            - id: hit
              text: A cache hit
              why: Set @{mod(z, 4)} holds a different block at that moment.
        run:
          python: |
            direct, lru = {}, []
            for b in @{A}:
                direct[b % 4] = b
                lru = [x for x in lru if x != b][-3:] + [b]
            z = @{z}
            print("hit" if direct.get(z % 4) == z else "compulsory" if z not in @{A} else "conflict" if z in lru else "capacity")
        steps:
          - title: Look in the block's set
            text: |
              Block @{z} maps to set @{mod(z, 4)}, which holds block @{key == "compulsory" ? 3 : z + 4}. So the access misses.
          - title: Look for an earlier use
            text: |
              @{key == "compulsory" ? "This block has never been requested before." : "The trace began with this block, so the miss is not compulsory."}
          - title: Ask whether free placement would have helped
            text: |
              @{key == "compulsory" ? "No arrangement can keep a block that was never fetched, so the miss is compulsory." : d < 4 ? "Only two other blocks have been used since, so the fully associative cache would hit. It is a conflict miss." : "Four other blocks have been used since, so the fully associative cache would have evicted it too. It is a capacity miss."}
        takeaway: A miss is a conflict only if a fully associative cache of the same size would have hit.
      - id: loop-just-too-large
        title: A loop slightly larger than the cache
        skill: 3
        kind: chain
        variants:
          - {S: 4, x: 1}
          - {S: 8, x: 2}
          - {S: 16, x: 5}
        let:
          N: 2 * S + x
        prompt: |
          A 2-way cache with LRU replacement has @{S} sets. A loop reads one word from each of blocks 0 to @{N - 1} in order, over and over. After the first pass, how many misses are there in each pass?
        number:
          answer: 3 * x
          slips:
            - value: x
              why: That counts only what does not fit. Bringing in an extra block evicts one that is needed soon.
            - value: N
              why: That would happen with a single LRU set. Here, sets with only two blocks keep them.
            - value: 2 * x
              why: That lets one block of each crowded set stay. Under LRU, all three are evicted in turn.
        run:
          python: |
            sets = [[] for _ in range(@{S})]
            for _ in range(3):
                misses = 0
                for b in range(2 * @{S} + @{x}):
                    s = sets[b % @{S}]
                    misses += b not in s
                    s[:] = [k for k in s if k != b][-1:] + [b]
            print(misses)
        steps:
          - title: Deal the blocks out to the sets
            text: |
              The first @{2 * S} blocks give each set two. The rest give a third block to @{plural(x, "set")}.
          - title: Trace one crowded set
            text: |
              Set 0 sees blocks 0, @{S} and @{2 * S} in a cycle. The least recently used is always the one needed next, so all three miss every time.
          - title: Add up over the sets
            text: |
              Sets with two blocks always hit, so each pass has $@{x} \times 3 = @{3 * x}$ misses.
        takeaway: Under LRU, cycling through one more block than a set can hold makes all of them miss.
  - id: writes-and-levels
    title: Writes and Levels
    cards:
      - title: When memory learns of a store
        text: |
          A **write-through** cache passes every store on to memory. A **write-back** cache changes only its own copy and marks the block **dirty**. It writes the whole block to memory when that block is evicted, even if a load causes the eviction. A clean block is simply dropped.

          So ten stores to one block cost ten small writes or one large one. With **write-allocate**, a store that misses first fetches its block, just as a load does.
      - title: Average memory access time
        text: |
          Every access pays the hit time $h$. A fraction $m$ of them miss, and also pay the **miss penalty** $p$.
          $$\text{AMAT} = h + m \times p$$
          With two levels, the penalty of the first (L1) is the AMAT of the second (L2). That uses L2's **local** miss rate, its misses divided by the accesses that reach it.

          If L2 averages $10 + 0.5 \times 60 = 40$ cycles, a one-cycle L1 that misses 10% of the time gives $1 + 0.1 \times 40 = 5$ cycles.
    problems:
      - id: one-level-amat
        title: The average cost of an access
        skill: 6
        variants:
          - {h: 2, r: 95, p: 80}
          - {h: 3, r: 92, p: 120}
          - {h: 4, r: 97, p: 150}
        let:
          m: (100 - r) / 100
        prompt: |
          Every access spends @{h} cycles checking a cache, and @{r}% of them hit. A miss then takes a **further** @{p} cycles. What is the average memory access time?
        number:
          answer: round(h + m * p, 6)
          unit: cycles
          slips:
            - value: r / 100 * h + m * p
              why: That charges the check only to the hits. A miss pays for it too.
            - value: h + r / 100 * p
              why: That applies the penalty to the hits instead of the misses.
        verify: near(100 * answer, r * h + (100 - r) * (h + p))
        steps:
          - title: Find the share that pays the penalty
            text: |
              The miss rate is $1 - @{r / 100} = @{m}$.
          - title: Spread the penalty over all accesses
            text: |
              On average, it adds $@{m} \times @{p} = @{round(m * p, 6)}$ cycles to each.
          - title: Add what every access pays
            text: |
              The average is $@{h} + @{round(m * p, 6)} = @{round(h + m * p, 6)}$ cycles. The few misses account for more than half of it.
        takeaway: A small miss rate matters when the miss penalty is large.
      - id: count-the-writes
        title: Writes under two policies
        skill: 5
        kind: chain
        variants:
          - {b: 2, c: 3, d: 6}
          - {b: 4, c: 3, d: 8}
          - {b: 4, c: 5, d: 8}
        let:
          w: '(b == 4 ? 1 : 0) + (c == 5 ? 1 : 0)'
        prompt: |
          A direct-mapped, write-allocate cache with four blocks starts empty. How many writes reach memory **during** this sequence under write-through, and how many under write-back?

          ```
          store to block 0 (three times)
          store to block 1 (twice)
          load from block @{b}
          store to block @{c}
          load from block @{d}
          ```
        choice:
          show: 'Write-through @{it[1]}, write-back @{it[2]}'
          right: {value: '[6, w]'}
          wrong:
            - value: '[6, 3]'
              why: That writes back every block that was changed, but a dirty block stays in the cache until it is evicted.
            - value: '[3, w]'
              why: That sends only the stores that miss. Write-through sends the hits too.
            - value: '[w, 6]'
              why: That swaps the policies. It is write-through that passes on every store.
        verify: 'K = [0, 0, 0, 1, 1, b, c, d]; W = [1, 1, 1, 1, 1, 0, 1, 0]; answer[1] == sum(W) and answer[2] == min(1, count(filter(K[6:8], "mod(x, 4) == 0"))) + min(1, count(filter(K[6:8], "mod(x, 4) == 1"))) + (mod(d - c, 4) == 0 ? 1 : 0)'
        steps:
          - title: Count the stores
            text: |
              Write-through sends each one to memory, which makes $3 + 2 + 1 = 6$ writes.
          - title: Find what each later access evicts
            text: |
              Under write-back, the first five stores leave dirty blocks in sets 0 and 1.

              | Block | Set | Evicts |
              |---|---|---|
              | @{b} | @{mod(b, 4)} | @{b == 4 ? "0, dirty" : "Nothing"} |
              | @{c} | @{mod(c, 4)} | @{c == 5 ? "1, dirty" : "Nothing"} |
              | @{d} | @{mod(d, 4)} | @{b}, clean |
          - title: Count only the dirty evictions
            text: |
              That gives @{plural(w, "write")}. Block @{c} is dirty, but it is still in the cache at the end.
        takeaway: Write-through counts stores, while write-back counts evictions of dirty blocks.
      - id: write-traffic
        title: The bytes that each policy writes
        skill: 5
        variants:
          - {s: 30, m: 4, d: 25}
          - {s: 20, m: 10, d: 50}
          - {s: 25, m: 2, d: 40}
        let:
          B: m * d * 64
        prompt: |
          Of a program's data accesses, @{s}% are 4-byte stores. In a full write-back cache with 64-byte blocks, @{m}% of all accesses miss and evict a block, and @{d}% of evicted blocks are dirty. How many times as many **bytes** does it write to memory as a write-through cache would?
        number:
          answer: B / (400 * s)
          decimals: 2
          slips:
            - value: m * d / (100 * s)
              why: That compares the numbers of writes, but each write-back moves 64 bytes and not 4.
            - value: m * 6400 / (400 * s)
              why: That writes back every evicted block. Clean ones are just dropped.
        verify: near(answer * s / 100 * 4, m / 100 * d / 100 * 64)
        steps:
          - title: Find the write-through traffic for a sample
            text: |
              Of 10,000 accesses, @{100 * s} are stores. They write $@{100 * s} \times 4 = @{commas(400 * s)}$ bytes.
          - title: Find the write-back traffic
            text: |
              There are @{100 * m} evictions, and @{m * d} are dirty. They write $@{m * d} \times 64 = @{commas(B)}$ bytes.
          - title: Compare the two
            text: |
              @{B > 400 * s ? "Write-back loses here, since its blocks leave after only a few stores." : "Write-back wins here, since each dirty block absorbs many stores."}
              $$\frac{@{commas(B)}}{@{commas(400 * s)}} \approx @{fix(B / (400 * s), 2)}$$
        takeaway: Write-back saves traffic only when a block takes enough stores before it is evicted.
      - id: two-level-amat
        title: Access time from two levels of counters
        skill: 6
        kind: chain
        variants:
          - {h: 1, g: 12, M: 150, a: 80, b: 20}
          - {h: 2, g: 10, M: 200, a: 50, b: 10}
          - {h: 3, g: 15, M: 120, a: 100, b: 40}
        let:
          P: g + b / a * M
        prompt: |
          The figure shows how many of 1000 accesses reach each level, and the cycles spent at that level. A level is tried only after the one before it misses. What is the average memory access time?
        figures:
          - alt: 1000 accesses reach L1, which takes @{plural(h, "cycle")}. Then @{a} reach L2, which takes @{g} cycles, and @{b} reach memory, which takes @{M}.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.2
                A [label="L1: @{plural(h, "cycle")}"]; B [label="L2: @{g} cycles"]; C [label="Memory: @{M} cycles"]
                CPU -> A [label=" 1000"]; A -> B [label=" @{a}"]; B -> C [label=" @{b}"]
              }
        number:
          answer: h + a / 1000 * P
          decimals: 2
          unit: cycles
          slips:
            - value: h + a / 1000 * (g + b / 1000 * M)
              why: That divides L2's misses by all 1000 accesses, and then scales by L1's miss rate again.
            - value: ((1000 - a) * h + (a - b) * g + b * M) / 1000
              why: That charges each access only for the level where it ends. It also pays for those that it tried first.
        verify: near(1000 * answer, (1000 - a) * h + (a - b) * (h + g) + b * (h + g + M))
        steps:
          - title: Find each level's local miss rate
            text: |
              L1 misses $@{a}/1000 = @{a / 1000}$ of what it sees, and L2 misses $@{b}/@{a} = @{b / a}$.
          - title: Find the average cost of an L1 miss
            text: |
              It always tries L2, and sometimes goes on to memory.
              $$@{g} + @{b / a} \times @{M} = @{P}$$
          - title: Use that as L1's penalty
            text: |
              In cycles, the average access takes
              $$@{h} + @{a / 1000} \times @{P} = @{fix(h + a / 1000 * P, 2)}$$
        takeaway: Work from memory back toward the processor, using each level's local miss rate.
      - id: break-even-l2
        title: When another level pays for itself
        skill: 6
        kind: chain
        variants:
          - {m: 5, M: 160, g: 20}
          - {m: 8, M: 100, g: 15}
          - {m: 4, M: 200, g: 12}
        let:
          A: 2 + m * M / 100
          P: round((A / 2 - 2) * 100 / m, 6)
        prompt: |
          An L1 cache takes 2 cycles and misses @{m}% of the time. Memory then takes a further @{M} cycles. A new L2 will be checked before memory, at a cost of @{g} cycles. What percent of the accesses that reach L2 must hit there to **halve** the average access time?
        number:
          answer: 100 - 100 * (P - g) / M
          decimals: 1
          unit: '%'
          slips:
            - value: '50'
              why: That halves the trips to memory, but L1's time remains and L2 adds its own.
            - value: 100 * (P - g) / M
              why: That is the share that may miss in L2.
            - value: 100 - 100 * P / M
              why: That leaves out the @{g} cycles that every L1 miss now spends in L2.
        verify: near(2 * (200 + m * g + m * (1 - answer / 100) * M), 200 + m * M)
        steps:
          - title: Set the target
            text: |
              The average is now $2 + @{m / 100} \times @{M} = @{A}$ cycles, so it must fall to @{A / 2}.
          - title: Find what an L1 miss may cost
            text: |
              The 2-cycle hit time stays, so the misses get the rest.
              $$\frac{@{A / 2} - 2}{@{m / 100}} = @{P}\ \text{cycles}$$
          - title: Solve for the local miss rate
            text: |
              We need $@{g} + @{M}m = @{P}$, so $m = @{round((P - g) / M, 6)}$. The other @{fix(100 - 100 * (P - g) / M, 1)}% must hit.
        takeaway: A new cache level must first earn back its own lookup time.
