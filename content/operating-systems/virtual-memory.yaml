skills:
  - Follow the handling of a page fault
  - Relate the page-fault rate to the slowdown
  - Count faults under FIFO, LRU and optimal replacement
  - Choose a victim with the clock algorithm
  - Use working sets to predict thrashing
  - Count the frames copied after a copy-on-write fork
lessons:
  - id: page-faults
    title: Page Faults and Their Cost
    cards:
      - title: Loading a page on demand
        text: |
          Touching a page whose entry is marked **not present** raises a **page fault**. The kernel first checks that the address belongs to the process, and signals an error if it does not.

          Otherwise it finds a frame. A page that it evicts must be unmapped, and written out if it is **dirty**, or modified. The kernel fills the frame, updates the page table and **restarts** the instruction.

          A **major** fault reads the disk while the process is blocked. A **minor** fault needs no disk, as when a new page is filled with zeros. A TLB miss alone is not a fault.
      - title: Rare faults still dominate
        text: |
          If a fraction $p$ of accesses fault, and each fault adds a time $F$ to the usual access time $m$, the average is
          $$m + pF$$
          The units differ hugely. A microsecond (µs) is 1000 ns, and a millisecond (ms) is 1,000,000 ns.

          With 100 ns memory and a 1 ms fault once in 1000 accesses, each access carries 1000 ns of fault time. The average is 1100 ns, so memory seems 11 times as slow.
    problems:
      - id: fault-in-order
        title: Bringing in a missing page
        skill: 1
        kind: recall
        prompt: |
          A load touches a page that is on disk, and a free frame is available. Put the events in order.
        order:
          - text: The hardware traps to the kernel
            why: It finds the entry marked not present and cannot complete the load.
          - text: The kernel checks that the address is legal
            why: Only the kernel's records can tell a page on disk from a wild pointer.
          - text: The disk fills a frame with the page
            why: The read is worth starting only for a legal address.
          - text: The entry is marked present
            why: Any earlier, the process could see the frame's old contents.
          - text: The load runs again and succeeds
            why: It needs a valid translation.
        steps:
          - title: Separate what hardware and software know
            text: |
              The hardware knows only that the page is not present, so it traps. The kernel works out whether the page exists and where.
          - title: Get the data before exposing it
            text: |
              The process blocks while the disk fills a frame. Only then does the page table point there.
          - title: Return to the interrupted work
            text: |
              The load never completed, so that same instruction is repeated.
        takeaway: After a page fault, the same instruction runs again as if nothing had happened.
      - id: kinds-of-miss
        title: Four accesses that miss the TLB
        skill: 1
        prompt: |
          On a machine whose hardware walks the page table, four accesses miss the TLB. Match each to what follows.
        match:
          - left: The page is mapped and present
            right: No kernel code runs
            why: The hardware finds a valid entry and refills the TLB.
          - left: A new heap page is written for the first time
            right: A fault, fixed with no disk read
            why: The page has no earlier contents, so a frame of zeros will do.
          - left: The page's only copy is in swap
            right: A fault that blocks for the disk
            why: Its contents must be read back before the access can finish.
          - left: The address is in no region of the process
            right: A fault that ends in an error signal
            why: There is no page that the kernel could supply.
        steps:
          - title: Ask whether the page table has the answer
            text: |
              If the entry is present, the miss costs only a walk. The other three accesses trap.
          - title: Ask whether the address is legal
            text: |
              One lies outside every region, so it is a bug in the program.
          - title: Ask where the contents must come from
            text: |
              A swapped page comes from the disk. A page that has never been used needs only to be zeroed.
        takeaway: A TLB miss need not be a fault, and a fault need not touch the disk.
      - id: slowdown-from-faults
        title: How much rare faults slow a program
        skill: 2
        variants:
          - {m: 100, F: 8, N: 20000}
          - {m: 80, F: 6, N: 50000}
          - {m: 50, F: 5, N: 12500}
        let:
          x: F * 1e6 / N
        prompt: |
          A memory access takes @{m} ns. One access in @{commas(N)} causes a page fault, which adds @{F} ms. How many times as long is the average access as it would be with no faults?
        number:
          answer: (m + x) / m
          decimals: 1
          slips:
            - value: x / m
              why: That compares only the added time. Every access still takes its usual @{m} ns too.
            - value: (m + x / 1000) / m
              why: That takes a millisecond as 1000 ns, but it is a million.
        verify: near(answer * N * m * 1e-9, N * m * 1e-9 + F * 1e-3)
        steps:
          - title: Put both times in the same unit
            text: |
              A fault of @{F} ms takes @{commas(F * 1e6)} ns.
          - title: Share one fault among the accesses
            text: |
              On average, each access carries
              $$\frac{@{commas(F * 1e6)}}{@{commas(N)}} = @{x}\ \text{ns}$$
          - title: Compare with an access that never faults
            text: |
              The fault time comes on top of the usual time.
              $$\frac{@{m} + @{x}}{@{m}} = @{fix((m + x) / m, 1)}$$
        takeaway: A disk is so much slower than memory that one fault in many thousands of accesses can dominate.
      - id: fault-budget
        title: How rare faults must be
        skill: 2
        kind: chain
        variants:
          - {m: 100, F: 200, s: 10}
          - {m: 80, F: 100, s: 5}
          - {m: 50, F: 150, s: 20}
        let:
          x: m * s / 100
        prompt: |
          A memory access takes @{m} ns, and a page fault served from flash adds @{F} µs. Faults may raise the average access time by at most @{s}%.

          If one access in $N$ faults, what is the smallest acceptable $N$?
        number:
          answer: F * 1000 / x
          slips:
            - value: F * 1000 / m
              why: That lets faults add a whole @{m} ns to each access, which doubles the time.
            - value: F / x
              why: That divides microseconds by nanoseconds without converting.
        verify: near((answer * m + F * 1000) / (answer * m), 1 + s / 100)
        steps:
          - title: Turn the percentage into time for each access
            text: |
              Faults may add $@{s / 100} \times @{m} = @{x}$ ns on average.
          - title: Spread one fault over the accesses
            text: |
              A fault is @{commas(F * 1000)} ns, shared among $N$ accesses.
              $$\frac{@{commas(F * 1000)}}{N} \le @{x}$$
          - title: Solve for the spacing of faults
            text: |
              Multiply by $N$ and divide by the allowance.
              $$N \ge \frac{@{commas(F * 1000)}}{@{x}} = @{commas(F * 1000 / x)}$$
        takeaway: The acceptable fault rate is the extra time allowed for an access divided by the cost of a fault.
      - id: dirty-victims
        title: Run time when victims are dirty
        skill: 2
        kind: chain
        variants:
          - {T: 6, n: 5000, maj: 20, d: 30, io: 5}
          - {T: 10, n: 8000, maj: 25, d: 50, io: 4}
          - {T: 4, n: 20000, maj: 10, d: 25, io: 6}
        let:
          M: n * maj / 100
          X: M * (1 + d / 100)
        prompt: |
          A single-threaded job needs @{T} s of CPU time and takes @{commas(n)} page faults. Only @{maj}% of them are major, and the rest take negligible time.

          Each major fault evicts a page, and @{d}% of those victims are dirty. The job waits @{io} ms for each page read or written, with no overlap. How long does it take in all?
        number:
          answer: T + X * io / 1000
          decimals: 1
          unit: s
          slips:
            - value: T + M * io / 1000
              why: That counts only the reads. A dirty victim must be written out before its frame is reused.
            - value: T + 2 * M * io / 1000
              why: That writes out every victim, but a clean one already has a good copy on disk.
        verify: near(answer - T, n * maj / 100 * (d * 2 * io + (100 - d) * io) / 100000)
        steps:
          - title: Count the faults that reach the disk
            text: |
              Each major fault reads one page, so there are $@{maj / 100} \times @{commas(n)} = @{M}$ reads.
          - title: Add the pages that must be saved
            text: |
              Only modified victims are written, which adds $@{d / 100} \times @{M} = @{M * d / 100}$ transfers.
          - title: Add the waiting to the computing
            text: |
              The job is blocked during all @{X} transfers.
              $$@{T} + @{X} \times @{io / 1000} = @{fix(T + X * io / 1000, 1)}\ \text{s}$$
        takeaway: Evicting a dirty page turns one disk transfer into two.
  - id: page-replacement
    title: Choosing a Victim
    cards:
      - title: Three replacement policies
        text: |
          When every frame is full, a fault must evict a page. **FIFO** evicts the page that was loaded earliest, and hits do not change its order. **LRU** evicts the page that was used least recently. The **optimal** policy evicts the page whose next use is furthest away. It needs the future, so it serves only as a benchmark.

          With two frames and references 1, 2, 1, 3, 2, consider the fault on 3. FIFO evicts 1, LRU evicts 2, and optimal evicts 1. Filling an empty frame also counts as a fault.
      - title: The clock algorithm
        text: |
          Exact LRU is costly, so hardware just sets a page's **reference bit** whenever it is used. The **clock** algorithm keeps the frames in a circle with a hand.

          On a fault, it looks at the page under the hand. If the bit is 1, it clears it and moves on. If the bit is 0, it replaces that page, sets the new page's bit, and moves one frame further. A hit never moves the hand.

          With bits 1, 0, 1 from the hand, the first page is spared and the second is evicted.
    problems:
      - id: fifo-faults
        title: Faults under first in, first out
        skill: 3
        variants:
          - {r: [1, 2, 3, 1, 4, 1, 2, 4], f: [0, 1, 1, 1, 0], q: ['1, 2, 3', '2, 3, 4', '3, 4, 1', '4, 1, 2', '4, 1, 2'], lru: 5}
          - {r: [5, 2, 7, 5, 3, 5, 2, 7], f: [0, 1, 1, 1, 1], q: ['5, 2, 7', '2, 7, 3', '7, 3, 5', '3, 5, 2', '5, 2, 7'], lru: 6}
          - {r: [4, 1, 6, 4, 2, 1, 6, 4], f: [0, 1, 0, 0, 1], q: ['4, 1, 6', '1, 6, 2', '1, 6, 2', '1, 6, 2', '6, 2, 4'], lru: 7}
        prompt: |
          A process has three frames, all empty, with **FIFO** replacement. It references these pages.

          @{r}

          How many page faults occur, including those that fill the empty frames?
        number:
          answer: 3 + sum(f)
          slips:
            - value: lru
              why: That moves a page to the back on a hit, as LRU does. FIFO goes only by the time of loading.
            - value: sum(f)
              why: That leaves out the three faults that fill the empty frames.
        run:
          python: |
            mem, n, log = [], 0, []
            for p in @{r}:
                if p not in mem:
                    mem, n = (mem + [p])[-3:], n + 1
                log.append(", ".join(map(str, mem)))
            assert log[3:] == @{q}
            print(n)
        steps:
          - title: Fill the frames, noting the order of loading
            text: |
              Pages @{r[1]}, @{r[2]} and @{r[3]} each fault, and @{r[1]} is the oldest.
          - title: Evict from the front on each later miss
            text: |
              The hit on page @{r[4]} does not save it from being the next to go.

              | Page | Result | Oldest first |
              |---|---|---|
              | @{r[4]} | hit | @{q[1]} |
              | @{r[5]} | fault | @{q[2]} |
              | @{r[6]} | @{f[3] == 1 ? "fault" : "hit"} | @{q[3]} |
              | @{r[7]} | @{f[4] == 1 ? "fault" : "hit"} | @{q[4]} |
              | @{r[8]} | @{f[5] == 1 ? "fault" : "hit"} | @{q[5]} |
          - title: Count both groups of faults
            text: |
              The first loads and the replacements give $3 + @{sum(f)} = @{3 + sum(f)}$.
        takeaway: FIFO evicts the oldest page even if it was used a moment ago.
      - id: lru-faults
        title: Faults under least recently used
        skill: 3
        variants:
          - {r: [2, 5, 1, 2, 4, 5, 2, 1], f: [0, 1, 1, 0, 1], q: ['5, 1, 2', '1, 2, 4', '2, 4, 5', '4, 5, 2', '5, 2, 1']}
          - {r: [3, 6, 1, 3, 7, 3, 1, 7], f: [0, 1, 0, 0, 0], q: ['6, 1, 3', '1, 3, 7', '1, 7, 3', '7, 3, 1', '3, 1, 7']}
          - {r: [1, 4, 2, 1, 5, 4, 2, 1], f: [0, 1, 1, 1, 1], q: ['4, 2, 1', '2, 1, 5', '1, 5, 4', '5, 4, 2', '4, 2, 1']}
        prompt: |
          Starting with nothing in memory, a program touches these pages in turn.

          @{r}

          With exact **LRU** replacement and three frames, what is the total number of faults?
        number:
          answer: 3 + sum(f)
          slips:
            - value: '5'
              why: That keeps the pages in order of loading, as FIFO does. Under LRU, a hit makes a page the newest.
        run:
          python: |
            mem, n, log = [], 0, []
            for p in @{r}:
                n += p not in mem
                mem = ([x for x in mem if x != p] + [p])[-3:]
                log.append(", ".join(map(str, mem)))
            assert log[3:] == @{q}
            print(n)
        steps:
          - title: Keep the pages in order of their last use
            text: |
              The first three references all fault, leaving @{r[1]}, @{r[2]}, @{r[3]} from stalest to freshest.
          - title: Update that order on every reference
            text: |
              The hit refreshes page @{r[4]}, so page @{r[2]} becomes the next victim.

              | Page | Result | Stalest first |
              |---|---|---|
              | @{r[4]} | hit | @{q[1]} |
              | @{r[5]} | fault | @{q[2]} |
              | @{r[6]} | @{f[3] == 1 ? "fault" : "hit"} | @{q[3]} |
              | @{r[7]} | @{f[4] == 1 ? "fault" : "hit"} | @{q[4]} |
              | @{r[8]} | @{f[5] == 1 ? "fault" : "hit"} | @{q[5]} |
          - title: Total the misses
            text: |
              With the three that filled the frames, there are $3 + @{sum(f)} = @{3 + sum(f)}$.
        takeaway: Under LRU, hits matter too, because they change which page goes next.
      - id: clock-one-victim
        title: Where the clock hand stops
        skill: 4
        variants:
          - {b: [0, 1, 1, 0], hand: Q, key: S, sweep: 'Q and R have bits of 1, so each is cleared and passed.', stop: 'S has a bit of 0, so it is evicted. The hand never reaches P.'}
          - {b: [1, 0, 1, 1], hand: R, key: Q, sweep: 'R and S are cleared, and then the hand wraps around and clears P.', stop: 'Q has a bit of 0, so it is evicted.'}
          - {b: [1, 1, 1, 1], hand: R, key: R, sweep: 'R, S, P and Q all have bits of 1, so all four are cleared.', stop: 'The hand is back at R, whose bit is now 0, so R is evicted.'}
        prompt: |
          The clock algorithm moves down this table and wraps around. Its hand points at page @{hand}, which it examines first. Which page does the next fault evict?

          | Page | Reference bit |
          |---|---|
          | P | @{b[1]} |
          | Q | @{b[2]} |
          | R | @{b[3]} |
          | S | @{b[4]} |
        choice:
          pick: key
          options:
            - id: P
              text: Page P
              why: '@{b[1] == 0 ? "Its bit is 0, but the search starts at the hand and finds another 0 sooner." : "Being at the top of the table does not matter. Its bit is 1 when the hand reaches it."}'
            - id: Q
              text: Page Q
              why: Its bit is 1 when the hand arrives, and a victim is found before the hand returns.
            - id: R
              text: Page R
              why: The hand clears its bit and moves on. Clearing a bit is not an eviction.
            - id: S
              text: Page S
              why: Its bit is 1, so it is spared. The hand wraps around instead of stopping at the end.
        run:
          python: |
            bits, h = @{b}, "PQRS".index("@{hand}")
            while bits[h]:
                bits[h], h = 0, (h + 1) % 4
            print("PQRS"[h])
        steps:
          - title: Recall what a set bit earns
            text: |
              A 1 means that the page was used since the hand last passed. It loses the bit but keeps its frame for now.
          - title: Sweep from the hand
            text: |
              @{sweep}
          - title: Stop at the first clear bit
            text: |
              @{stop}
        takeaway: The clock evicts the first page from the hand that has not been used since its bit was cleared.
      - id: optimal-versus-lru
        title: How far LRU is from the best possible
        skill: 3
        kind: chain
        variants:
          - {r: [6, 2, 4, 1, 6, 2, 4, 6, 1], opt: 5, lru: 8, hits: 'only the last reference to 6 is a hit', tr: 'Page 1 evicts 4, which is needed after 6 and 2. When 4 returns, it evicts 2, which is never used again.'}
          - {r: [3, 5, 1, 7, 5, 3, 1, 5], opt: 5, lru: 6, hits: 'only the two later references to 5 are hits', tr: 'Page 7 evicts 1, which is needed after 5 and 3. When 1 returns, it evicts 7, which is never used again.'}
          - {r: [2, 4, 6, 1, 2, 4, 6, 1, 2], opt: 5, lru: 9, hits: 'each page is evicted just before it is needed, and nothing hits', tr: 'Page 1 evicts 6, which is needed after 2 and 4. When 6 returns, it evicts 4, which is never used again.'}
        prompt: |
          Three frames start empty, and these pages are referenced.

          @{r}

          How many **more** faults does LRU take than the optimal policy?
        number:
          answer: lru - opt
          slips:
            - value: lru - 4
              why: That gives the optimal policy one fault for each distinct page. With three frames, even it must reload one.
            - value: lru
              why: That is LRU's whole count, including the faults that no policy could avoid.
        run:
          python: |
            r = @{r}
            def best(k, mem):
                if k == len(r): return 0
                if r[k] in mem: return best(k + 1, mem)
                return 1 + min(best(k + 1, mem - {v} | {r[k]}) for v in (mem if len(mem) == 3 else [0]))
            mem, n = [], 0
            for p in r:
                n += p not in mem
                mem = ([x for x in mem if x != p] + [p])[-3:]
            assert n == @{lru}
            print(n - best(0, set()))
        steps:
          - title: Trace the policy that looks backward
            text: |
              LRU holds the last three distinct pages used. Here @{hits}, so it takes @{lru} faults.
          - title: Trace the policy that looks forward
            text: |
              Three faults fill the frames. @{tr} Everything else hits, so there are @{opt} faults.
          - title: Compare the counts
            text: |
              Not knowing the future costs LRU $@{lru} - @{opt} = @{lru - opt}$ more.
        takeaway: LRU does badly when the page unused for longest is the one needed soonest.
      - id: clock-over-time
        title: Four evictions by the clock
        skill: 4
        kind: chain
        prompt: |
          Four frames hold pages P, Q, R and S in clock order, with reference bits 1, 0, 1 and 0. The hand is at P. A loaded page gets a bit of 1, and the hand then moves past it.

          The next references are W, P, X, Y and Z. Put the original pages in the order in which they are evicted.
        order:
          - text: Page Q
            why: For W, the hand clears P's bit and finds Q's at 0.
          - text: Page S
            why: For X, the hand resumes at R, clears it and reaches S.
          - text: Page R
            why: For Y, the hit has protected P again, so the hand goes on to R.
          - text: Page P
            why: Its bit was cleared in the search for Y, so it goes for Z.
        run:
          python: |
            mem, bit, h = list("PQRS"), [1, 0, 1, 0], 0
            for p in "WPXYZ":
                if p not in mem:
                    while bit[h]:
                        bit[h], h = 0, (h + 1) % 4
                    print("Page", mem[h])
                    mem[h], h = p, (h + 1) % 4
                bit[mem.index(p)] = 1
        steps:
          - title: Carry the hand and the bits from fault to fault
            text: |
              W clears P's bit and replaces Q, leaving the hand at R. The hit on P then sets its bit again without moving the hand.
          - title: Record the state after each reference
            text: |
              Every page that the hand skips loses its bit.

              | Ref | Frames | Bits | Hand |
              |---|---|---|---|
              | W | P W R S | 0 1 1 0 | R |
              | P | P W R S | 1 1 1 0 | R |
              | X | P W R X | 1 1 0 1 | P |
              | Y | P W Y X | 0 0 1 1 | X |
              | Z | Z W Y X | 1 0 1 0 | W |
          - title: Read off the pages as they vanish
            text: |
              They leave in the order Q, S, R, P. The single hit let P outlast R.
        takeaway: A page survives the clock for as long as it is used between passes of the hand.
  - id: working-sets-and-sharing
    title: Working Sets and Copy-on-Write
    cards:
      - title: Working sets and thrashing
        text: |
          A process's **working set** is the set of distinct pages in its most recent references, over a chosen window. If the last five were 4, 9, 4, 4 and 2, it holds three pages.

          When the working sets of the active processes do not fit in memory together, they keep evicting pages that are about to be needed. This is **thrashing**. The disk is busy and the CPU is nearly idle, since everyone is waiting for a page. The cure is more memory or fewer active processes. A page that several processes share needs only one frame.
      - title: Copy only what is written
        text: |
          With **copy-on-write**, a fork copies no pages. Parent and child share every frame, marked read-only, and the kernel counts each frame's users.

          A write causes a fault. If the frame has other users, the writer gets a private, writable copy. If the writer is the only user left, the frame is simply made writable.

          Suppose that a child writes 100 times to one page and reads five others. Just one frame is copied, and the parent can then write to its own version with no further copy.
    problems:
      - id: working-set-size
        title: The size of a working set
        skill: 5
        variants:
          - {r: [1, 5, 2, 6, 2, 3, 3, 2, 6, 4, 7, 1], t: 9, w: 6, win: [6, 2, 3, 3, 2, 6], ws: [2, 3, 6], ever: 5}
          - {r: [8, 3, 1, 4, 1, 5, 2, 4, 5, 1, 6, 3], t: 10, w: 7, win: [4, 1, 5, 2, 4, 5, 1], ws: [1, 2, 4, 5], ever: 6}
          - {r: [2, 9, 4, 7, 7, 4, 7, 4, 1, 3, 9, 2], t: 8, w: 5, win: [7, 7, 4, 7, 4], ws: [4, 7], ever: 4}
        prompt: |
          A process makes these page references, numbered from 1.

          @{r}

          The working-set window is the latest @{w} references, including the current one. How many pages are in the working set just after reference number @{t}?
        number:
          answer: count(ws)
          slips:
            - value: w
              why: That counts references. A page used several times needs only one frame.
            - value: ever
              why: That counts every page used so far, including those that have left the window.
        run:
          python: |
            window = @{r}[:@{t}][-@{w}:]
            assert window == @{win}
            print(len(set(window)))
        steps:
          - title: Mark the ends of the window
            text: |
              It ends at reference @{t} and holds @{w} references, so it starts at number @{t - w + 1}.
          - title: Read the references inside it
            text: |
              They are @{win}.
          - title: Remove the repeats
            text: |
              The distinct pages are @{ws}, so the process needs @{count(ws)} frames at present.
        takeaway: A working set counts the distinct pages used lately, not all that a process owns.
      - id: idle-cpu-busy-disk
        title: An idle CPU on a slow server
        skill: 5
        prompt: |
          A server runs copies of one CPU-bound job that uses no files.

          | Jobs | CPU busy | Swap disk busy |
          |---|---|---|
          | 4 | 97% | 2% |
          | 6 | 95% | 9% |
          | 8 | 14% | 99% |

          Eight are running now. Which change would do most to get work done faster?
        choice:
          right: Suspend two jobs until others finish
          wrong:
            - text: Start two more jobs to use the idle CPU
              why: The CPU is idle because jobs are waiting for pages. More jobs would leave each with even fewer frames.
            - text: Replace the CPU with one twice as fast
              why: The jobs spend their time waiting for the disk, so they would only reach the next fault sooner.
            - text: Double the space on the swap disk
              why: The disk is short of time, not space. The same pages would still move in and out.
        steps:
          - title: Find what the jobs are waiting for
            text: |
              They use no files, so a saturated swap disk means that they are blocked on page faults.
          - title: Explain the sudden change
            text: |
              Six working sets fit in memory, and eight do not. Each fault now evicts a page that another job is about to use.
          - title: Bring demand back within the supply
            text: |
              Suspending two jobs frees their frames, and the table shows that six keep the CPU 95% busy.
        takeaway: When a system thrashes, running fewer jobs at once finishes them sooner.
      - id: child-writes-range
        title: Pages copied by a child's write
        skill: 6
        variants:
          - {a: 4000, n: 5000}
          - {a: 8000, n: 400}
          - {a: 7000, n: 14000}
        let:
          z: a + n - 1
          p: floor(a / 4096)
          q: floor(z / 4096)
        prompt: |
          An array fills 16 pages of 4096 bytes, starting on a page boundary. After a copy-on-write fork, the parent sleeps. The child reads the whole array, and then overwrites @{n} consecutive bytes starting at offset @{a}.

          How many of the array's pages are copied?
        number:
          answer: q - p + 1
          slips:
            - value: ceil(n / 4096)
              why: That assumes that the write starts on a page boundary. It starts partway through a page and spills into an extra one.
            - value: '16'
              why: Reading a shared page does not copy it.
        run:
          python: |
            print(len({x >> 12 for x in range(@{a}, @{a} + @{n})}))
        steps:
          - title: Decide which accesses force a copy
            text: |
              Reads use the shared frames. A page is copied whole as soon as any one of its bytes is written.
          - title: Locate both ends of the write
            text: |
              It covers offsets @{a} to @{z}. Dividing by 4096 and rounding down puts these in pages @{p} and @{q}.
          - title: Count the pages touched
            text: |
              Both end pages are included.
              $$@{q} - @{p} + 1 = @{q - p + 1}$$
        takeaway: Copy-on-write costs one frame for each page written, however few of its bytes change.
      - id: workers-before-thrashing
        title: How many forked workers fit
        skill: 5
        kind: chain
        variants:
          - {F: 5000, w: 900, d: 250}
          - {F: 8000, w: 1500, d: 600}
          - {F: 3000, w: 700, d: 120}
        let:
          s: w - d
          n: floor((F - s) / d)
        prompt: |
          A server forks workers with copy-on-write. Every worker's working set is the same @{w} inherited pages. Each worker writes to the same @{d} of them and only reads the rest.

          There are @{F} frames for the workers' pages. How many workers can be active with all their working sets in memory?
        number:
          answer: n
          slips:
            - value: floor(F / w)
              why: That gives each worker its own copy of everything, but the pages that are only read stay shared.
            - value: floor(F / d)
              why: That leaves no room for the one copy of the shared pages.
        verify: w + (answer - 1) * d <= F and w + answer * d > F
        steps:
          - title: Split a working set into shared and private pages
            text: |
              Each worker needs its own frames for the @{d} pages that it writes. The other @{s} are stored once for everyone.
          - title: Set aside the shared frames
            text: |
              That leaves $@{F} - @{s} = @{F - s}$ frames for private copies.
          - title: Fit whole workers into the rest
            text: |
              Round down, since one more worker would start evicting pages that are in use.
              $$\left\lfloor \frac{@{F - s}}{@{d}} \right\rfloor = @{n}$$
        takeaway: When adding working sets, count a shared page once and a written page once for each writer.
      - id: three-sharers
        title: Frames after three processes write
        skill: 6
        kind: chain
        variants:
          - {N: 20, a: 8, b: 5, c: 10}
          - {N: 30, a: 12, b: 4, c: 15}
          - {N: 16, a: 6, b: 3, c: 9}
        prompt: |
          A parent has @{N} pages in memory, numbered from 1. It forks two children with copy-on-write. A frame with only one user is never copied. In turn,

          1. one child writes to pages 1 to @{a};
          2. the other writes to pages 1 to @{b};
          3. the parent writes to pages 1 to @{c}.

          All three are still alive. How many frames hold their pages?
        number:
          answer: N + a + c
          slips:
            - value: N + a + b + c
              why: That copies on every write, but the parent is the last user of pages 1 to @{b}.
            - value: N + b + c
              why: That frees the parent from copying once either child has left a frame. Both must have left.
            - value: a + c
              why: That counts the copies but not the original frames.
        run:
          python: |
            T = [list(range(@{N})) for _ in range(3)]
            new = @{N}
            for t, upto in zip(T, (@{a}, @{b}, @{c})):
                for p in range(upto):
                    if sum(o[p] == t[p] for o in T) > 1:
                        t[p], new = new, new + 1
            print(len({f for t in T for f in t}))
        steps:
          - title: Count the copies made by the children
            text: |
              The parent still uses every original frame, so each page that a child writes is copied. That makes $@{a} + @{b} = @{a + b}$ copies.
          - title: Find which frames the parent still shares
            text: |
              Both children have left pages 1 to @{b}, so it writes those in place. Pages @{b + 1} to @{c} still have another user, which costs @{c - b} copies.
          - title: Add the copies to the originals
            text: |
              Every original frame still has at least one user.
              $$@{N} + @{a + b} + @{c - b} = @{N + a + c}$$
        takeaway: The last user of a shared frame keeps it, so three writers need only two copies.
