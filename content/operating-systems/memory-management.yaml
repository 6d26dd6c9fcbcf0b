skills:
  - Translate and check an address with a segment's base and limit
  - Place requests by first fit, best fit and worst fit
  - Measure internal and external fragmentation
  - Translate an address through a page table
  - Find the size of flat and multilevel page tables
  - Find the effective access time with a TLB
lessons:
  - id: segments-and-holes
    title: Segments and Holes
    cards:
      - title: Base and limit
        text: |
          With **segmentation**, an address is a segment number and an **offset** into that segment. The segment's **base** says where it starts in physical memory, and its **limit** is its length in bytes.

          The hardware checks that the offset is **less than** the limit, and faults if it is not. Otherwise it adds the offset to the base.

          With base 7000 and limit 300, offset 120 becomes address 7120. The valid offsets are 0 to 299. To move a segment, the kernel copies it and changes its base.
      - title: Choosing a hole
        text: |
          A segment needs one unbroken stretch of memory. Free stretches are **holes**. **First fit** takes the lowest hole that is big enough, **best fit** the smallest that is big enough, and **worst fit** the largest.

          The unused part of the hole stays free. A freed block merges with any hole that touches it.

          Below, a request for 8 KiB goes into the 15 under first fit, the 10 under best fit and the 25 under worst fit.
        figures:
          - alt: Memory has holes of 15, 10 and 25 KiB, in that order, with used blocks between them.
            diagram: |
              height 60
              rect 0,0 3,1.5 "15" blue
              rect 3,0 5,1.5 "used" gray fill
              rect 5,0 7,1.5 "10" blue
              rect 7,0 9,1.5 "used" gray fill
              rect 9,0 14,1.5 "25" blue
    problems:
      - id: which-access-faults
        title: The access outside its segment
        skill: 1
        variants:
          - {a: 600, b: 250, c: 900}
          - {a: 800, b: 320, c: 500}
        prompt: |
          Each limit below is a length in bytes, and offsets start at 0. Which one-byte access causes a fault?

          | Segment | Base | Limit |
          |---|---|---|
          | 0 | 4000 | @{a} |
          | 1 | 1500 | @{b} |
          | 2 | 200 | @{c} |
        choice:
          right: Segment 1, offset @{b}
          wrong:
            - text: Segment 0, offset @{a - 1}
              why: That is the segment's last byte. The limit is compared with the offset, not with the physical address.
            - text: Segment 2, offset @{c - 100}
              why: An offset may be larger than the base. It only has to be below the limit.
            - text: Segment 1, offset 0
              why: An offset is counted from the base, so 0 is the segment's first byte.
        run:
          python: |
            mem = [range(4000, 4000 + @{a}), range(1500, 1500 + @{b}), range(200, 200 + @{c})]
            for s, o in [(0, @{a} - 1), (1, @{b}), (2, @{c} - 100), (1, 0)]:
                if mem[s][0] + o not in mem[s]: print(f"Segment {s}, offset {o}")
        steps:
          - title: Decide which column the check uses
            text: |
              The base only says where a segment lies. Whether an access is allowed depends on the limit.
          - title: Find the last valid offset of each segment
            text: |
              Counting from 0, the segments end at offsets @{a - 1}, @{b - 1} and @{c - 1}.
          - title: Compare each access with its own segment
            text: |
              Offset @{b} in segment 1 is one byte past the end. The other three are in range.
        takeaway: An offset equal to the segment's length is already outside it.
      - id: three-fits
        title: One request under three policies
        skill: 2
        variants:
          - {h: [12, 30, 45, 20], r: 18, f: X, b: Z, w: Y, small: W}
          - {h: [35, 24, 16, 50], r: 22, f: W, b: X, w: Z, small: Y}
        prompt: |
          The figure shows the four holes in memory, with sizes in KiB and addresses rising to the right. Match each policy to the hole that it chooses for a request of @{r} KiB.
        figures:
          - alt: From left to right, holes W, X, Y and Z have @{h[1]}, @{h[2]}, @{h[3]} and @{h[4]} KiB.
            diagram: |
              height 80
              rect 0,0 2,1.2 "@{h[1]}" blue
              rect 2,0 3,1.2 gray fill
              rect 3,0 5,1.2 "@{h[2]}" blue
              rect 5,0 6,1.2 gray fill
              rect 6,0 8,1.2 "@{h[3]}" blue
              rect 8,0 9,1.2 gray fill
              rect 9,0 11,1.2 "@{h[4]}" blue
              text 1,1.7 "W"
              text 4,1.7 "X"
              text 7,1.7 "Y"
              text 10,1.7 "Z"
        match:
          - left: First fit
            right: Hole @{f}
            why: It is the lowest hole with at least @{r} KiB.
          - left: Best fit
            right: Hole @{b}
            why: It holds the request with only 2 KiB left over.
          - left: Worst fit
            right: Hole @{w}
            why: It is the largest, so it leaves the largest remainder.
        run:
          python: |
            ok = [(s, n) for s, n in zip(@{h}, "WXYZ") if s >= @{r}]
            for s, n in (ok[0], min(ok), max(ok)): print("Hole", n)
        steps:
          - title: Cross out any hole that is too small
            text: |
              A request cannot be split, so no policy can use hole @{small}.
          - title: Scan the rest by address
            text: |
              First fit stops at the first that works, hole @{f}, without looking further.
          - title: Compare the rest by size
            text: |
              The smallest usable hole is @{b}, which best fit takes. The largest is @{w}, which worst fit takes.
        takeaway: First fit goes by position, while best and worst fit go by size.
      - id: segment-in-top-bits
        title: A segment number inside the address
        skill: 1
        kind: chain
        variants:
          - {va: 9000}
          - {va: 5200}
          - {va: 12700}
        let:
          s: floor(va / 4096)
          o: va - 4096 * s
          bases: '[20000, 36000, 50000, 28000]'
          lims: '[3000, 2000, 1000, 500]'
        prompt: |
          In a 14-bit address, the top 2 bits are the segment number and the other 12 are the offset. All numbers here are decimal. What physical address does virtual address @{va} reach?

          | Segment | Base | Limit |
          |---|---|---|
          | 0 | 20000 | 3000 |
          | 1 | 36000 | 2000 |
          | 2 | 50000 | 1000 |
          | 3 | 28000 | 500 |
        number:
          answer: bases[s + 1] + o
          slips:
            - value: bases[s + 1] + va
              why: That adds the whole address to the base. The segment bits must be removed first.
            - value: bases[s] + o
              why: That uses the row above. Segments are numbered from 0.
        run:
          python: |
            print([20000, 36000, 50000, 28000][@{va} >> 12] + (@{va} & 0xFFF))
        steps:
          - title: Split the address into its two fields
            text: |
              Twelve offset bits span $2^{12} = 4096$ addresses, so divide by that. The segment is @{s}.
              $$@{va} = @{s} \times 4096 + @{o}$$
          - title: Check the offset against the limit
            text: |
              Offset @{o} is below @{lims[s + 1]}, so the access is allowed.
          - title: Count from the start of the segment
            text: |
              Only the offset is added to the base.
              $$@{bases[s + 1]} + @{o} = @{bases[s + 1] + o}$$
        takeaway: The top bits choose a segment, and only the remaining bits are added to its base.
      - id: free-merge-place
        title: Placing a block after a merge
        skill: 2
        kind: chain
        variants:
          - {a: 10, b: 20, c: 15, d: 12, z: 28, r: 18}
          - {a: 12, b: 16, c: 8, d: 30, z: 24, r: 15}
          - {a: 6, b: 30, c: 14, d: 25, z: 34, r: 26}
        let:
          M: a + b + c
        prompt: |
          Memory starts at address 0 on the left, and the figure gives sizes in KiB. Block A is freed, and touching holes are merged. Then **best fit** places a request for @{r} KiB at the low end of its hole.

          At what address does the new block start?
        figures:
          - alt: From the left are a hole of @{a} KiB, block A of @{b}, a hole of @{c}, block B of @{d} and a hole of @{z}.
            diagram: |
              height 80
              rect 0,0 2,1.2 "free" blue
              rect 2,0 4,1.2 "A" gray fill
              rect 4,0 6,1.2 "free" blue
              rect 6,0 8,1.2 "B" gray fill
              rect 8,0 10,1.2 "free" blue
              text 1,1.6 "@{a}"
              text 3,1.6 "@{b}"
              text 5,1.6 "@{c}"
              text 7,1.6 "@{d}"
              text 9,1.6 "@{z}"
        number:
          answer: M + d
          unit: KiB
          slips:
            - value: a
              why: That reuses A's space as a hole of its own, but it has merged with both neighbors.
            - value: '0'
              why: That is where first fit would put it. The merged hole is not the tightest.
        run:
          python: |
            import re
            mem = "." * (@{a} + @{b} + @{c}) + "B" * @{d} + "." * @{z}
            print(min((len(m[0]), m.start()) for m in re.finditer("[.]+", mem) if len(m[0]) >= @{r})[1])
        steps:
          - title: Update the holes after the release
            text: |
              A has a hole on each side, so all three become one.
              $$@{a} + @{b} + @{c} = @{M}\ \text{KiB}$$
          - title: Choose the tightest hole that fits
            text: |
              The holes are now @{M} and @{z} KiB. Both can hold @{r} KiB, and the one after B is smaller.
          - title: Find where that hole begins
            text: |
              The merged hole and B lie below it.
              $$@{M} + @{d} = @{M + d}\ \text{KiB}$$
        takeaway: Merge a freed block with its neighbors before comparing hole sizes.
      - id: which-policy-survives
        title: The policy that places every request
        skill: 2
        kind: chain
        variants:
          - {h: [20, 30], r: [8, 20, 19], key: worst, ff: 'leaves holes of 12 and 30, then 12 and 10, so 19 fails', bf: 'makes the same two choices, so it fails too', wf: 'leaves 20 and 22, then 20 and 2, so 19 fits'}
          - {h: [30, 20], r: [15, 12, 20], key: first, ff: 'leaves holes of 15 and 20, then 3 and 20, so 20 fits', bf: 'leaves 30 and 5, then 18 and 5, so 20 fails', wf: 'leaves 15 and 20, then 15 and 8, so 20 fails'}
          - {h: [30, 20], r: [16, 25, 4], key: best, ff: 'leaves holes of 14 and 20, so 25 fails', bf: 'leaves 30 and 4, then 5 and 4, so 4 fits', wf: 'also starts by cutting the 30 down to 14, so 25 fails'}
        prompt: |
          Memory has two separate holes, of @{h[1]} KiB at a low address and @{h[2]} KiB at a high one. Requests for @{r[1]}, @{r[2]} and @{r[3]} KiB arrive in that order, and nothing is freed or moved. Which policy places all three?
        choice:
          pick: key
          options:
            - id: first
              text: First fit only
              why: Taking the lowest usable hole each time @{ff}.
            - id: best
              text: Best fit only
              why: Its tight first choice leaves a remainder too small for either later request, and they cannot share the other hole.
            - id: worst
              text: Worst fit only
              why: By always cutting the largest hole, it leaves none that can hold the largest request.
            - id: all
              text: Each of the three
              why: There is enough memory in total, but each request must fit within a single hole.
        run:
          python: |
            for name, k in [("first", 0), ("best", 1), ("worst", -1)]:
                h = @{h}
                for r in @{r}:
                    ok = [j for j in (0, 1) if h[j] >= r]
                    if not ok: break
                    h[min(ok, key=lambda j: k * h[j])] -= r
                else: print(name)
        steps:
          - title: Track both holes, choosing by address
            text: |
              First fit @{ff}.
          - title: Start again, choosing the tightest hole
            text: |
              Best fit @{bf}.
          - title: Start again, choosing the largest hole
            text: |
              Worst fit @{wf}.
        takeaway: No placement policy always wins, because the value of a remainder depends on the requests to come.
  - id: fragments-and-pages
    title: Fragmentation and Paging
    cards:
      - title: Two kinds of waste
        text: |
          **Internal fragmentation** is unused space inside an allocated block, left when a request is rounded up. A **buddy allocator** rounds up to a power of two, so a request for 5 KiB takes 8 KiB and wastes 3.

          **External fragmentation** is free memory in pieces too small to use. Separate holes of 6 and 7 KiB cannot hold a block of 10 KiB.

          **Paging** avoids this second kind by cutting memory into equal **frames**, any of which can hold any **page**. Each region is still rounded up to whole pages.
      - title: Swap the page number for a frame number
        text: |
          Divide a virtual address by the page size. The quotient is the **page number**, and the remainder is the **offset**. The **page table** gives that page's frame, and the offset is kept.

          With 256-byte pages, address 530 is page 2, offset 18. If page 2 is in frame 5, the physical address is $5 \times 256 + 18 = 1298$.

          For a page of $2^k$ bytes, the offset is simply the low $k$ bits. One KiB is 1024 bytes, or $2^{10}$.
        figures:
          - alt: The virtual address has page 2 and offset 18. The page table turns page 2 into frame 5, and the offset is copied unchanged.
            diagram: |
              height 130
              rect 0,2.6 4,3.6 "page 2" blue fill
              rect 4,2.6 8,3.6 "offset 18"
              rect 0,0 4,1 "frame 5" orange fill
              rect 4,0 8,1 "offset 18"
              arrow 2,2.6 2,1 "table" mid left
              arrow 6,2.6 6,1 "copy" mid right
    problems:
      - id: waste-in-last-pages
        title: Space wasted by whole pages
        skill: 3
        variants:
          - {a: 21, b: 9, c: 6, P: 4}
          - {a: 35, b: 18, c: 9, P: 8}
          - {a: 50, b: 20, c: 5, P: 16}
        let:
          n: ceil(a / P) + ceil(b / P) + ceil(c / P)
          S: a + b + c
        prompt: |
          A process has @{a} KiB of code, @{b} KiB of data and @{c} KiB of stack. Each region starts on a page boundary and has its own @{P} KiB pages. How much memory is lost to internal fragmentation?
        number:
          answer: n * P - S
          unit: KiB
          slips:
            - value: ceil(S / P) * P - S
              why: That rounds up only the total, but the regions do not share pages.
            - value: mod(a, P) + mod(b, P) + mod(c, P)
              why: That adds the used parts of the last pages instead of the unused parts.
        verify: answer == mod(-a, P) + mod(-b, P) + mod(-c, P)
        steps:
          - title: Round each region up to whole pages
            text: |
              A partly filled page still takes a frame. The regions need @{ceil(a / P)}, @{ceil(b / P)} and @{ceil(c / P)} of them.
          - title: Total the memory handed out
            text: |
              That is @{n} frames, or $@{n} \times @{P} = @{n * P}$ KiB.
          - title: Take away what is really used
            text: |
              The three regions hold @{S} KiB between them.
              $$@{n * P} - @{S} = @{n * P - S}\ \text{KiB}$$
        takeaway: Each region wastes part of its last page, so larger pages tend to waste more.
      - id: translate-decimal
        title: From a virtual to a physical address
        skill: 4
        variants:
          - {va: 2500, t: [6, 3, 9, 1]}
          - {va: 3300, t: [2, 8, 4, 7]}
          - {va: 1900, t: [7, 5, 0, 2]}
        let:
          p: floor(va / 1024)
          o: mod(va, 1024)
          f: t[p + 1]
        prompt: |
          Pages are 1024 bytes, and all numbers are decimal. What is the physical address of virtual address @{va}?

          | Page | Frame |
          |---|---|
          | 0 | @{t[1]} |
          | 1 | @{t[2]} |
          | 2 | @{t[3]} |
          | 3 | @{t[4]} |
        number:
          answer: f * 1024 + o
          slips:
            - value: f + o
              why: A frame number is not an address. It must be multiplied by the page size.
            - value: f * 1024 + va
              why: That adds the whole virtual address to the frame's start, rather than the offset within the page.
        run:
          python: |
            print(@{t}[@{va} >> 10] << 10 | @{va} & 1023)
        steps:
          - title: Find the page and the place within it
            text: |
              Dividing by the page size gives page @{p}, offset @{o}.
              $$@{va} = @{p} \times 1024 + @{o}$$
          - title: Find where that page is stored
            text: |
              The table gives frame @{f}, which starts at $@{f} \times 1024 = @{f * 1024}$.
          - title: Go the same distance into the frame
            text: |
              A page is stored whole, so the offset is unchanged.
              $$@{f * 1024} + @{o} = @{f * 1024 + o}$$
        takeaway: Translation replaces the page number and keeps the offset.
      - id: stranded-memory
        title: Free memory that cannot be used
        skill: 3
        variants:
          - {h: [50, 28, 75], r: 30}
          - {h: [38, 55, 19], r: 20}
          - {h: [70, 24, 45], r: 25}
        let:
          k: floor(h / r)
          w: h - k * r
        prompt: |
          Memory has three separate holes, of @{h[1]}, @{h[2]} and @{h[3]} KiB. A driver allocates contiguous @{r} KiB buffers, each at the low end of a hole, until a request fails. How much memory is still free at that point?
        figures:
          - alt: Holes of @{h[1]}, @{h[2]} and @{h[3]} KiB are separated by used blocks.
            diagram: |
              height 60
              rect 0,0 2,1.2 "@{h[1]}" blue
              rect 2,0 4,1.2 "used" gray fill
              rect 4,0 6,1.2 "@{h[2]}" blue
              rect 6,0 8,1.2 "used" gray fill
              rect 8,0 10,1.2 "@{h[3]}" blue
        number:
          answer: sum(w)
          unit: KiB
          slips:
            - value: mod(sum(h), r)
              why: That treats the free memory as one block. A buffer cannot span two holes.
            - value: min(h)
              why: That is the hole that was too small from the start. The others leave remainders too.
        run:
          python: |
            h = @{h}
            while max(h) >= @{r}:
                h[h.index(max(h))] -= @{r}
            print(sum(h))
        steps:
          - title: Fill each hole separately
            text: |
              Only whole buffers count, so the holes take @{k[1]}, @{k[2]} and @{k[3]} of them.
          - title: Add up what is left of the holes
            text: |
              Each remainder is smaller than a buffer.
              $$@{w[1]} + @{w[2]} + @{w[3]} = @{sum(w)}\ \text{KiB}$$
          - title: Compare that with the failed request
            text: |
              More than @{r} KiB is free, yet the request fails. This is external fragmentation.
        takeaway: A contiguous request is limited by the largest hole, not by the total that is free.
      - id: buddy-with-header
        title: A header in a buddy allocator
        skill: 3
        kind: chain
        variants:
          - {s: 512, hd: 16, pool: 64}
          - {s: 250, hd: 8, pool: 32}
          - {s: 1020, hd: 16, pool: 256}
        let:
          B: 2^ceil(log2(s + hd))
          n: pool * 1024 / B
        prompt: |
          A buddy allocator rounds every block up to a power of two bytes. Each block must hold an object of @{s} bytes and a header of @{hd} bytes.

          A pool of @{pool} KiB is filled with such blocks (1 KiB is 1024 bytes). How many of its bytes hold neither an object nor a header?
        number:
          answer: n * (B - s - hd)
          unit: bytes
          slips:
            - value: B - s - hd
              why: That is the waste in one block, and the pool holds @{n} of them.
            - value: n * (B - s)
              why: That counts the headers as empty space.
        run:
          python: |
            def waste(size):
                return 2 * waste(size // 2) if size // 2 >= @{s} + @{hd} else size - @{s} - @{hd}
            print(waste(@{pool} * 1024))
        steps:
          - title: Find the block size for one object
            text: |
              With its header it needs @{s + hd} bytes. That is just over @{B / 2}, so it takes a block of @{B}.
          - title: Count the blocks in the pool
            text: |
              Powers of two divide the pool exactly.
              $$\frac{@{pool} \times 1024}{@{B}} = @{n}$$
          - title: Total the space unused inside them
            text: |
              Nearly half of the pool is internal fragmentation.
              $$@{n} \times (@{B} - @{s + hd}) = @{commas(n * (B - s - hd))}$$
        takeaway: A size just above a power of two wastes almost half of its buddy block.
      - id: translate-hex
        title: When the offset splits a hex digit
        skill: 4
        kind: chain
        variants:
          - {va: 23100, t: [4, 1, 6, 2]}
          - {va: 14500, t: [5, 3, 0, 6]}
          - {va: 31000, t: [1, 7, 2, 5]}
        let:
          p: floor(va / 8192)
          o: mod(va, 8192)
          f: t[p + 1]
        prompt: |
          A machine has 16-bit addresses and **8 KiB** pages (8192 bytes). Pages 0, 1, 2 and 3 are in frames @{t[1]}, @{t[2]}, @{t[3]} and @{t[4]}. What is the physical address of `0x@{hex(va, 4)}`?
        choice:
          show: '`0x@{hex(it, 4)}`'
          right: {value: f * 8192 + o}
          wrong:
            - value: f * 4096 + mod(va, 4096)
              why: That writes the frame number as the top hex digit, which works only with a 12-bit offset.
            - value: f * 8192 + mod(va, 4096)
              why: That keeps just three hex digits of the offset, and loses its thirteenth bit.
            - value: f + o
              why: That adds the frame number without shifting it above the offset.
        verify: bitAnd(answer, 8191) == bitAnd(va, 8191) and rightArithShift(answer, 13) == t[rightArithShift(va, 13) + 1]
        steps:
          - title: Find how many bits the offset takes
            text: |
              Since $8192 = 2^{13}$, the offset is 13 bits and the page number is the top 3. The split falls inside the first hex digit.
          - title: Split the address at that bit
            text: |
              The first digit is `@{bin(floor(va / 4096), 4)}` in binary. Its top three bits give page @{p}, and its last bit belongs to the offset, `0x@{hex(o, 4)}`.
          - title: Add the offset to the start of the frame
            text: |
              Each frame is `0x2000` bytes, so frame @{f} starts at `0x@{hex(f * 8192, 4)}`. Adding the offset gives `0x@{hex(f * 8192 + o, 4)}`.
        takeaway: Split an address by bits, since hex digits line up only when the offset is a multiple of four bits.
  - id: tables-and-tlbs
    title: Page Tables and the TLB
    cards:
      - title: Flat and multilevel tables
        text: |
          A **flat** page table has an entry for every virtual page, used or not. A 24-bit address space with $2^{10}$-byte pages needs $2^{14}$ entries.

          A **multilevel** table cuts this into page-sized pieces and makes only those that are needed. A table above them points to each piece. If a page holds $2^k$ entries, each level translates $k$ bits of the page number.

          Sizes here are binary. A KiB is $2^{10}$ bytes, and a MiB is $2^{20}$.
        figures:
          - alt: A top table points to two lower tables, each of which points to pages.
            graph: |
              digraph {
                rankdir=LR; node [shape=box]
                t [label="Top"]; a [label="Table"]; b [label="Table"]; c [label="Pages"]; d [label="Pages"]
                t -> a -> c; t -> b -> d
              }
      - title: Caching translations
        text: |
          The **translation lookaside buffer** (TLB) holds recent translations, one for each page. On a hit, an access costs the TLB lookup and one memory access. On a miss, it also costs one memory access for **each level** of the page table.

          The **effective access time** is the hit time plus the miss rate times that extra cost. With a 1 ns TLB, 50 ns memory, one level and 10% misses, it is
          $$51 + 0.1 \times 50 = 56\ \text{ns}$$
    problems:
      - id: flat-table-size
        title: The size of a flat page table
        skill: 5
        variants:
          - {v: 32, k: 13, en: 4, ph: 31}
          - {v: 36, k: 12, en: 8, ph: 32}
          - {v: 34, k: 14, en: 8, ph: 32}
        prompt: |
          A machine has @{v}-bit virtual addresses, @{ph}-bit physical addresses and @{2^(k - 10)} KiB pages. A page table entry takes @{en} bytes. How large is one process's single-level page table? (A KiB is $2^{10}$ bytes and a MiB is $2^{20}$.)
        number:
          answer: 2^(v - k - 20) * en
          unit: MiB
          slips:
            - value: 2^(ph - k - 20) * en
              why: That has an entry for each physical frame, but the table is indexed by virtual page.
            - value: 2^(v - k - 20)
              why: That allows one byte for each entry instead of @{en}.
        verify: answer * 2^20 / en * 2^k == 2^v
        steps:
          - title: Remove the bits that need no translation
            text: |
              A page is $2^@{k}$ bytes, so the page number has $@{v} - @{k} = @{v - k}$ bits.
          - title: Count the bytes in the table
            text: |
              Every possible page number has an entry, however much physical memory there is.
              $$2^@{v - k} \times @{en} = 2^@{v - k + log2(en)}$$
          - title: Express that in MiB
            text: |
              Each process would need this much, even a tiny one.
              $$\frac{2^@{v - k + log2(en)}}{2^{20}} = @{2^(v - k - 20) * en}$$
        takeaway: A flat table's size is set by the virtual address space, not by the memory in use.
      - id: effective-access
        title: Average access time with a TLB
        skill: 6
        variants:
          - {t: 2, m: 80, L: 3, h: 95}
          - {t: 1, m: 100, L: 4, h: 98}
          - {t: 1, m: 60, L: 3, h: 90}
        let:
          q: (100 - h) / 100
        prompt: |
          Every access starts with a TLB lookup of @{t} ns, which hits @{h}% of the time. A miss reads one entry from each of @{L} page table levels, and then goes straight to the data.

          Each memory access takes @{m} ns, with no other caches and no page faults. What is the effective access time?
        number:
          answer: t + m + q * L * m
          unit: ns
          slips:
            - value: t + m + q * m
              why: That charges one table read for a miss, but each of the @{L} levels needs its own.
            - value: t + m + q * (L - 1) * m
              why: That leaves out the data access after a miss. The walk finds only the address.
        verify: 'near(100 * answer, sumOf(f(k) = k <= h ? t + m : t + (L + 1) * m, 1, 100))'
        steps:
          - title: Find what every access pays
            text: |
              Hit or miss, there is a lookup and the data access, for $@{t} + @{m} = @{t + m}$ ns.
          - title: Find the extra cost of a miss
            text: |
              Each level gives the address of the next, so the reads happen in turn and take $@{L} \times @{m} = @{L * m}$ ns.
          - title: Weight that cost by how often it is paid
            text: |
              Only @{100 - h}% of accesses miss.
              $$@{t + m} + @{q} \times @{L * m} = @{t + m + q * L * m}\ \text{ns}$$
        takeaway: Extra page table levels cost time only on TLB misses.
      - id: levels-needed
        title: How many levels a table needs
        skill: 5
        kind: chain
        variants:
          - {v: 47, k: 14}
          - {v: 57, k: 12}
          - {v: 42, k: 16}
        let:
          b: k - 3
        prompt: |
          A design has @{v}-bit virtual addresses, pages of $2^@{k}$ bytes and 8-byte entries. Every table, at every level, must fit in one page. What is the fewest levels that can map the whole address space?
        number:
          answer: (v - k) / b
          slips:
            - value: ceil(v / b)
              why: That translates the offset bits too, but they pass through unchanged.
        run:
          python: |
            n, levels = 2**@{v} // 2**@{k}, 0
            while n > 1:
                n = -(-n * 8 // 2**@{k})
                levels += 1
            print(levels)
        steps:
          - title: Find how many bits one table can translate
            text: |
              The entries in one page can be told apart by @{b} bits.
              $$\frac{2^@{k}}{8} = 2^@{b}$$
          - title: Find how many bits need translating
            text: |
              The offset is left alone, so the page number has $@{v} - @{k} = @{v - k}$ bits.
          - title: Share those bits among the levels
            text: |
              Each level uses the next @{b} bits as its index.
              $$\frac{@{v - k}}{@{b}} = @{(v - k) / b}$$
        takeaway: Larger pages shorten the walk twice over, with more offset bits and more entries in each table.
      - id: sparse-two-level
        title: Tables for a mostly empty address space
        skill: 5
        kind: chain
        variants:
          - {lo: 9, hi: 1}
          - {lo: 17, hi: 2}
          - {lo: 25, hi: 5}
        let:
          a: ceil(lo / 4)
          b: ceil(hi / 4)
        prompt: |
          A 32-bit machine has 4 KiB pages and two-level page tables. Each table has 1024 entries and takes 4 KiB. Lower tables exist only where needed.

          A process maps only the lowest @{lo} MiB and the highest @{hi} MiB of its address space (1 MiB is 1024 KiB). How much memory do its page tables take?
        number:
          answer: 4 * (1 + a + b)
          unit: KiB
          slips:
            - value: 4 * (a + b)
              why: That counts only the lower tables. The top table takes a page too.
            - value: 4 + lo + hi
              why: That counts only the lower entries in use, but a table is allocated whole.
        run:
          python: |
            pages = [*range(@{lo} * 256), *range(2**20 - @{hi} * 256, 2**20)]
            print(4 + 4 * len({p >> 10 for p in pages}))
        steps:
          - title: Find how much one lower table covers
            text: |
              Its 1024 entries map 4 KiB each, which is one aligned stretch of 4 MiB.
          - title: Cover each region separately
            text: |
              The regions are far apart, so each is rounded up to whole tables.
              $$\lceil @{lo / 4} \rceil + \lceil @{hi / 4} \rceil = @{a + b}$$
          - title: Include the table that points to them
            text: |
              A flat table would have taken 4096 KiB.
              $$(@{a + b} + 1) \times 4 = @{4 * (1 + a + b)}\ \text{KiB}$$
        takeaway: A multilevel table pays only for the stretches of address space that are in use.
      - id: stride-and-tlb
        title: Access time for a strided scan
        skill: 6
        kind: chain
        variants:
          - {s: 512, m: 80, L: 3}
          - {s: 1024, m: 60, L: 4}
          - {s: 256, m: 100, L: 4}
        let:
          k: 4096 / s
        prompt: |
          A loop reads one 8-byte field from each @{s}-byte record of an array, in order. The array fills a whole number of 4096-byte pages, and the TLB starts empty.

          Each memory access takes @{m} ns, and a TLB miss adds @{L} more accesses. Ignore the lookup time, other caches and instruction fetches. What is the average time for a read?
        number:
          answer: m + L * m / k
          decimals: 1
          unit: ns
          slips:
            - value: m + L * m / 512
              why: That assumes 512 reads on each page, but the loop skips the rest of each record.
            - value: m + L * m
              why: That makes every record miss. A TLB entry covers a whole page, including records not yet read.
        run:
          python: |
            tlb, cost = set(), []
            for addr in range(0, 40960, @{s}):
                cost.append(@{m} * (1 if addr >> 12 in tlb else 1 + @{L}))
                tlb.add(addr >> 12)
            print(sum(cost) / len(cost))
        steps:
          - title: Count the reads that fall on one page
            text: |
              There is one for each record, so $4096/@{s} = @{k}$.
          - title: Decide which of them miss
            text: |
              The first read of a page loads its translation, and the other @{k - 1} hit. So 1 read in @{k} pays an extra @{L * m} ns.
          - title: Spread that cost over the page's reads
            text: |
              Every read also pays for its own data.
              $$@{m} + \frac{@{L * m}}{@{k}} = @{fix(m + L * m / k, 1)}\ \text{ns}$$
        takeaway: A scan misses the TLB once for each page, so a longer stride raises the miss rate.
