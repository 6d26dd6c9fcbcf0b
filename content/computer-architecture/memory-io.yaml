skills:
  - Find peak bandwidth from bus width and transfer rate
  - Time DRAM accesses that hit or miss the open row
  - Locate a flipped bit with a Hamming code
  - Follow a virtual access through the TLB, cache and memory
  - Compare the cost of polling, interrupts and DMA
  - Find the bottleneck in an I/O system
lessons:
  - id: dram
    title: Inside Main Memory
    cards:
      - title: Bandwidth is width times rate
        text: |
          A memory **channel** moves its full width in each transfer. Its peak **bandwidth** is the bytes per transfer times the transfers per second, and independent channels add. **Double data rate** (DDR) memory makes two transfers in each clock cycle.

          A 32-bit DDR channel at 500 MHz makes 1000 million transfers a second (MT/s), of 4 bytes each. That is 4 GB/s, where a GB is $10^9$ bytes. It is also 4 bytes per nanosecond.
      - title: One row is open at a time
        text: |
          Main memory is built from **DRAM**. Each of its **banks** holds one open row in a **row buffer**, and a read takes up to three steps. **Precharge** closes the open row, **activate** opens the wanted one, and a **column read** picks out the data.

          | Open row | Steps needed |
          |---|---|
          | The wanted one | Column read |
          | None | Activate, column read |
          | Another | All three |

          At 10 ns a step, these take 10, 20 and 30 ns. Opening a row in one bank does not disturb the others.
    problems:
      - id: peak-bandwidth
        title: The peak rate of a memory system
        skill: 1
        variants:
          - {c: 2, w: 64, f: 1600}
          - {c: 4, w: 32, f: 2400}
          - {c: 4, w: 16, f: 1200}
        let:
          B: 2 * f * w / 8000
        prompt: |
          A computer has @{c} DDR memory channels. Each is @{w} bits wide, with a @{f} MHz bus clock. What is the total peak bandwidth? One GB is $10^9$ bytes.
        number:
          answer: c * B
          decimals: 1
          unit: GB/s
          slips:
            - value: c * B / 2
              why: That makes one transfer per cycle. DDR uses both edges of the clock.
            - value: 8 * c * B
              why: That is the rate in gigabits, and a byte is 8 bits.
        verify: near(answer * 8e9 / (f * 1e6) / c, 2 * w)
        steps:
          - title: Count one channel's transfers
            text: |
              DDR makes two in each cycle, or @{2 * f / 1000} billion a second.
          - title: Turn transfers into bytes
            text: |
              Each moves $@{w}/8 = @{w / 8}$ bytes, so a channel carries $@{2 * f / 1000} \times @{w / 8} = @{B}$ GB/s.
          - title: Add the channels
            text: |
              They work at the same time, for $@{c} \times @{B} = @{fix(c * B, 1)}$ GB/s.
        takeaway: Peak bandwidth is transfers per second, times bytes per transfer, times channels.
      - id: three-row-states
        title: One read in three situations
        skill: 2
        variants:
          - {p: 13, a: 15, c: 14}
          - {p: 16, a: 18, c: 12}
        prompt: |
          A DRAM bank needs @{p} ns to precharge, @{a} ns to activate a row and @{c} ns for a column read. A request arrives for row 7. Match each state of the bank to the wait for data.
        match:
          - left: Row 7 is open
            right: '@{c} ns'
            why: The data is already in the row buffer.
          - left: No row is open
            right: '@{a + c} ns'
            why: The bank is already precharged, so it can activate at once.
          - left: Row 6 is open
            right: '@{p + a + c} ns'
            why: Even a neighboring row must be closed before row 7 can be opened.
        steps:
          - title: Start with the step that every read needs
            text: |
              Data leaves only from the row buffer, by a column read. With row 7 open, that @{c} ns is all.
          - title: Add the cost of filling the buffer
            text: |
              An idle bank must activate the row first: $@{a} + @{c} = @{a + c}$ ns.
          - title: Add the cost of clearing it
            text: |
              The wrong row must be closed before that: $@{p} + @{a + c} = @{p + a + c}$ ns.
        takeaway: Having the wrong row open is slower than having none open.
      - id: two-bank-trace
        title: Five reads across two banks
        skill: 2
        variants:
          - {p: 12, a: 14, c: 15}
          - {p: 15, a: 15, c: 10}
          - {p: 14, a: 18, c: 16}
        prompt: |
          Two DRAM banks start with no row open, and each leaves its row open after a read. Precharge takes @{p} ns, activate @{a} ns and a column read @{c} ns. These reads are served in order, with no overlap. What is the total time?

          | Read | Bank | Row |
          |---|---|---|
          | 1 | 0 | 4 |
          | 2 | 1 | 9 |
          | 3 | 0 | 4 |
          | 4 | 0 | 9 |
          | 5 | 1 | 9 |
        number:
          answer: p + 3 * a + 5 * c
          unit: ns
          slips:
            - value: 3 * p + 4 * a + 5 * c
              why: That follows the row numbers alone. Each bank has its own row buffer.
            - value: 3 * p + 3 * a + 5 * c
              why: That precharges for the first two reads, although their banks have no row to close.
        run:
          python: |
            rows, t = {}, 0
            for bank, row in [(0, 4), (1, 9), (0, 4), (0, 9), (1, 9)]:
                if rows.get(bank) != row: t += @{a} + @{p} * (bank in rows)
                rows[bank] = row
                t += @{c}
            print(t)
        steps:
          - title: Follow bank 0 on its own
            text: |
              It opens row 4 (@{a + c} ns), hits it (@{c} ns), and then must swap it for row 9 (@{p + a + c} ns). That is @{p + 2 * a + 3 * c} ns.
          - title: Follow bank 1
            text: |
              It opens its own row 9 (@{a + c} ns), which is still open for read 5 (@{c} ns). That is @{a + 2 * c} ns.
          - title: Add the two
            text: |
              Nothing overlaps, so the total is $@{p + 2 * a + 3 * c} + @{a + 2 * c} = @{p + 3 * a + 5 * c}$ ns.
        takeaway: Whether a read hits depends on the last row used in its own bank.
      - id: one-miss-at-a-time
        title: The bandwidth of dependent reads
        skill: 1
        kind: chain
        variants:
          - {R: 2000, L: 36}
          - {R: 1600, L: 45}
          - {R: 4000, L: 30}
        let:
          t: 8000 / R
        prompt: |
          A 64-bit channel makes @{R} million transfers a second. A program requests one 64-byte block at a time, and only after the previous block has fully arrived. Each request waits @{L} ns before its transfers begin. What bandwidth does the program get? One GB is $10^9$ bytes.
        choice:
          show: '@{fix(it, 2)} GB/s'
          right: {value: 64 / (L + t)}
          wrong:
            - value: 64 / t
              why: That is the peak rate, but the channel is idle during every wait.
            - value: 64 / L
              why: That counts the wait but not the time to move the block.
            - value: 64 / (8 * L + t)
              why: That pays the wait for each of the 8 transfers. It is paid once for the block.
        verify: near(answer * 1e9 / 64 * (L * 1e-9 + 8 / (R * 1e6)), 1)
        steps:
          - title: Time the transfers for one block
            text: |
              At 8 bytes each, a block needs 8 transfers. Each takes @{1000 / R} ns, for @{t} ns in all.
          - title: Add the wait
            text: |
              Requests cannot overlap, so a block arrives every $@{L} + @{t} = @{L + t}$ ns.
          - title: Turn that into a rate
            text: |
              Bytes per nanosecond are GB/s.
              $$\frac{64}{@{L + t}} = @{fix(64 / (L + t), 2)}$$
        takeaway: With only one request in flight, latency and not peak bandwidth sets the data rate.
      - id: open-or-closed
        title: Leave the row open or close it
        skill: 2
        kind: chain
        variants:
          - {p: 12, a: 18, c: 14}
          - {p: 11, a: 14, c: 15}
          - {p: 9, a: 16, c: 13}
        prompt: |
          Precharge takes @{p} ns, activate @{a} ns and a column read @{c} ns, and all reads go to the same bank. One DRAM controller leaves each row open after a read. Another always precharges in the idle time before the next read. What percent of reads must want the same row as the previous read for the two to have equal average latency?
        number:
          answer: 100 * p / (p + a)
          unit: '%'
          slips:
            - value: 100 * a / (p + a)
              why: That is the share that may want a different row.
            - value: '50'
              why: That would hold if a hit saved as much as a miss costs, but activate and precharge differ.
        verify: near(answer * c + (100 - answer) * (p + a + c), 100 * (a + c))
        steps:
          - title: Time the controller that closes rows
            text: |
              Its precharge is hidden, but it never hits. Every read takes $@{a} + @{c} = @{a + c}$ ns.
          - title: Compare the other controller with that
            text: |
              A row hit skips the activate and saves @{a} ns. A row miss adds a precharge and loses @{p} ns.
          - title: Balance the gains and losses
            text: |
              With a hit rate $h$, we need $@{a}h = @{p}(1 - h)$, so $@{a + p}h = @{p}$.
              $$h = \frac{@{p}}{@{a + p}} = @{pct(p / (a + p), 0)}$$
        takeaway: Leaving a row open is a bet that saves an activate if it wins and costs a precharge if it loses.
  - id: checking-and-translating
    title: Checking and Translating
    cards:
      - title: Checks that spell out a position
        text: |
          A 7-bit **Hamming code** has parity bits at positions 1, 2 and 4, and data at 3, 5, 6 and 7. Each parity bit gives its group an even number of ones.

          | Check | Positions |
          |---|---|
          | 1 | 1, 3, 5, 7 |
          | 2 | 2, 3, 6, 7 |
          | 4 | 4, 5, 6, 7 |

          If one bit flips, the numbers of the failed checks add up to its position. This sum is the **syndrome**. If all three fail, bit 7 has flipped.
      - title: From a virtual address to data
        text: |
          Programs use **virtual** addresses, made of a page number and an offset. The **page table**, in memory, maps each page to a physical **frame**. The offset stays the same, so with 256-byte pages, mapping page 3 to frame 9 turns `0x3A4` into `0x9A4`.

          The **translation lookaside buffer** (TLB) keeps recent mappings for pages that are in memory. On a TLB miss, the page table is read. If the page is not in memory, a **page fault** brings it in. A **physically addressed** cache is indexed and tagged by the physical address, so it is checked after translation.
    problems:
      - id: longest-path-of-a-load
        title: A load that misses twice
        skill: 4
        prompt: |
          A load misses in both the TLB and a physically indexed cache, but its page is in memory. Order the events.
        order:
          - text: Search the TLB for the page number
            why: The program supplies only a virtual address.
          - text: Read the page table entry
            why: The table is consulted only when the TLB lacks the mapping.
          - text: Join the frame number to the offset
            why: The frame number comes from that entry.
          - text: Search the cache for the data
            why: This cache needs the physical address.
          - text: Fetch the data's block from DRAM
            why: The block is requested only once the cache has missed.
        steps:
          - title: Ask which address the cache needs
            text: |
              It is physically indexed, so the whole translation must come before it.
          - title: Order the translation
            text: |
              The quick TLB is tried before the page table. The entry's frame number then replaces the page number.
          - title: Order the search for the data
            text: |
              In the same way, the quick cache is tried before DRAM.
        takeaway: A virtual access makes two searches, first for the address and then for the data.
      - id: find-the-flipped-bit
        title: A word with one bad bit
        skill: 3
        variants:
          - {w: [0, 1, 1, 0, 0, 0, 1]}
          - {w: [1, 0, 0, 1, 0, 1, 0]}
          - {w: [0, 0, 1, 0, 0, 0, 1]}
        let:
          a: w[1] + w[3] + w[5] + w[7]
          b: w[2] + w[3] + w[6] + w[7]
          c: w[4] + w[5] + w[6] + w[7]
          s: mod(a, 2) + 2 * mod(b, 2) + 4 * mod(c, 2)
        prompt: |
          A 7-bit Hamming code uses even parity, with parity bits at positions 1, 2 and 4. Positions run from 1 on the left. A word is read as `@{w[1]}@{w[2]}@{w[3]}@{w[4]}@{w[5]}@{w[6]}@{w[7]}`, and exactly one bit has flipped. What is its position?
        number:
          answer: s
          slips:
            - value: 4 * mod(a, 2) + 2 * mod(b, 2) + mod(c, 2)
              why: That reads the syndrome backward. Check 1 is its lowest bit, and check 4 its highest.
            - value: 7 - s
              why: That adds the checks that pass. A group fails when its count of ones is odd.
        run:
          python: |
            from itertools import product
            valid = [[a ^ b ^ d, a ^ c ^ d, a, b ^ c ^ d, b, c, d] for a, b, c, d in product((0, 1), repeat=4)]
            for k in range(7):
                w = @{w}
                w[k] ^= 1
                if w in valid: print(k + 1)
        steps:
          - title: Count the ones in each parity group
            text: |
              A check covers the positions whose binary form includes its number.

              | Check | Positions | Ones |
              |---|---|---|
              | 1 | 1, 3, 5, 7 | @{a} |
              | 2 | 2, 3, 6, 7 | @{b} |
              | 4 | 4, 5, 6, 7 | @{c} |
          - title: Mark the odd counts
            text: |
              Write 1 for odd and 0 for even. Checks 4, 2 and 1 give `@{bin(s, 3)}`.
          - title: Read the syndrome as a position
            text: |
              That is @{s} in decimal, the only position that lies in every failed group and no other.
        takeaway: The failed checks of a Hamming code write the bad bit's position in binary.
      - id: translate-then-index
        title: From a virtual address to a cache set
        skill: 4
        kind: chain
        variants:
          - {v: 2, f: 7, o: 200}
          - {v: 3, f: 13, o: 456}
          - {v: 5, f: 2, o: 840}
        let:
          P: 4096 * f + o
        prompt: |
          Pages are 4096 bytes, and the TLB holds the mappings below. A physically indexed cache has 256 sets, numbered from 0, and 64-byte blocks. Which set, in decimal, is searched for virtual address `0x@{hex(4096 * v + o, 4)}`?

          | Page | Frame |
          |---|---|
          | `0x2` | `0x7` |
          | `0x3` | `0xD` |
          | `0x5` | `0x2` |
        number:
          answer: mod(floor(P / 64), 256)
          slips:
            - value: mod(floor((4096 * v + o) / 64), 256)
              why: That indexes with the virtual address. Two of the index bits change in translation.
            - value: floor(o / 64)
              why: That uses only the page offset. The index also takes two bits from the frame number.
        run:
          python: |
            va = @{v} << 12 | @{o}
            pa = {2: 7, 3: 13, 5: 2}[va >> 12] << 12 | va & 0xFFF
            print(pa >> 6 & 255)
        steps:
          - title: Split off the page offset
            text: |
              A 4096-byte page needs 12 bits, or three hex digits. So the page is `0x@{v}` and the offset is `0x@{hex(o, 3)}`.
          - title: Swap the page for its frame
            text: |
              The TLB gives frame `0x@{hex(f, 1)}`, so the physical address is `0x@{hex(P, 4)}`.
          - title: Split that address for the cache
            text: |
              The low 6 bits pick a byte, and the next 8 pick the set: `@{bin(floor(P / 16384), 2)} @{bin(mod(floor(P / 64), 256), 8)} @{bin(mod(P, 64), 6)}`. The middle field is @{mod(floor(P / 64), 256)}.
        takeaway: An address is split once for translation, and the result is split differently for the cache.
      - id: impossible-outcome
        title: An outcome that cannot happen
        skill: 4
        prompt: |
          A system has a TLB and a physically addressed cache. When a page leaves memory, its TLB entry and its cached blocks are removed. Which combination is **impossible** for a permitted load?
        choice:
          right: A TLB hit and a page fault
          wrong:
            - text: A TLB miss and a cache hit
              why: The TLB may have replaced the mapping while the data stayed in the cache.
            - text: A TLB hit and a cache miss
              why: One TLB entry covers a whole page, and most of that page's blocks may not be cached.
            - text: A TLB miss and no page fault
              why: The TLB is small, so many pages in memory have no entry in it.
        steps:
          - title: Say what a TLB entry guarantees
            text: |
              An entry is removed when its page leaves. So a hit proves that the page is in memory, and rules out a page fault.
          - title: Test the reverse
            text: |
              A miss proves only that the mapping is not in the TLB. The page table may still find the page in memory.
          - title: Compare the TLB with the cache
            text: |
              One holds mappings and the other holds data, and they evict separately. Either can hit while the other misses.
        takeaway: A TLB hit proves that the page is in memory, but says nothing about the cache.
      - id: two-bits-flip
        title: When two bits flip at once
        skill: 3
        kind: chain
        variants:
          - {a: 3, b: 5}
          - {a: 3, b: 6}
          - {a: 5, b: 6}
        let:
          s: bitXor(a, b)
        prompt: |
          In a valid 7-bit Hamming word, the bits at positions @{a} and @{b} both flip. Checks 1, 2 and 4 each cover the positions whose binary form includes their number. The decoder assumes at most one error. What does it do?
        choice:
          show: It flips the bit at position @{it}
          right: {value: s}
          wrong:
            - value: '7'
              why: That fails every check that covers either bit. Two flips in one group restore its parity.
            - value: a
              why: The decoder cannot take the errors one at a time. It sees only their combined effect.
            - value: '0'
              text: It accepts the word unchanged
              why: The flips cancel only in the one group that holds them both.
        verify: answer == sum(map([1, 2, 4], g(k) = k * mod(floor(a / k) + floor(b / k), 2)))
        steps:
          - title: Find the checks that each flip disturbs
            text: |
              In the order 4, 2, 1, position @{a} disturbs `@{bin(a, 3)}` and position @{b} disturbs `@{bin(b, 3)}`.
          - title: Combine them
            text: |
              Check @{bitAnd(a, b)} is disturbed twice, so it passes. The other two fail, giving the syndrome `@{bin(s, 3)}`.
          - title: Act as the decoder does
            text: |
              That looks just like one error at position @{s}. It flips that good bit, and leaves three bits wrong.
        takeaway: A plain Hamming code miscorrects double errors, which is why memories add an overall parity bit to detect them.
  - id: input-and-output
    title: Input and Output
    cards:
      - title: Three ways to serve a device
        text: |
          With **polling**, the processor keeps checking a device, and pays for each check even if nothing has happened. With **interrupts**, the device signals it, so it pays only for real events, but much more for each. With **direct memory access** (DMA), a controller moves a whole block, and the processor pays only for the setup and one interrupt.

          The overhead is cycles used each second over the clock rate. At 1 GHz, 10,000 interrupts a second of 1000 cycles each take 1% of the processor.
      - title: The slowest part sets the rate
        text: |
          A stream of requests passes through storage, a bus and a processor, which all work at the same time. The whole system runs at the rate of its slowest part, the **bottleneck**. Devices side by side add their rates.

          Compare the parts in one unit. For 10 kB requests, a 200 MB/s bus allows 20,000 a second. If the drives supply only 15,000, a faster bus gains nothing. Here kB and MB mean a thousand and a million bytes.
    problems:
      - id: pick-an-io-method
        title: A method for each device
        skill: 5
        prompt: |
          Match each job to the way of handling it that suits it best.
        match:
          - left: Notice a rare key press while running other work
            right: An interrupt for each event
            why: It costs nothing during the long gaps between presses.
          - left: React to a flag as fast as possible on a spare core
            right: Polling in a tight loop
            why: The core has nothing else to do, and it avoids the delay of entering a handler.
          - left: Move a large file into memory while computing
            right: Direct memory access
            why: The processor does not have to copy any of the words itself.
        steps:
          - title: Find the job where moving data is the cost
            text: |
              Copying a large file word by word would occupy the processor, so a DMA controller should do it.
          - title: Ask whether waiting wastes anything
            text: |
              A spare core loses nothing by spinning, and it sees the flag within one pass of its loop.
          - title: Protect the busy processor
            text: |
              Nearly every poll of a keyboard would find nothing, so it is better to be interrupted.
        takeaway: Poll when the processor has nothing else to do, interrupt for rare events, and use DMA for bulk data.
      - id: polling-overhead
        title: The cost of never missing data
        skill: 5
        variants:
          - {R: 8, B: 32, c: 400, f: 2}
          - {R: 12, B: 16, c: 300, f: 2.5}
          - {R: 32, B: 64, c: 240, f: 3}
        let:
          n: R * 1e6 / B
        prompt: |
          A device delivers @{R} million bytes a second through a @{B}-byte buffer. A @{f} GHz processor polls it once each time the buffer fills, at @{c} cycles a poll. What percent of the processor's cycles go to polling?
        number:
          answer: round(n * c / (f * 1e7), 6)
          unit: '%'
          slips:
            - value: B * n * c / (f * 1e7)
              why: That polls for every byte, but one poll serves a whole buffer.
            - value: n * c / (f * 1e9)
              why: That is the fraction of the cycles. Multiply by 100 for a percent.
        verify: near(answer / 100 * (B / (R * 1e6)), c / (f * 1e9))
        steps:
          - title: Find how often the buffer fills
            text: |
              Dividing the data rate by @{B} bytes gives @{commas(n)} polls a second.
          - title: Find the cycles that those polls use
            text: |
              At @{c} cycles each, they take @{n * c / 1e6} million cycles a second.
          - title: Compare with the cycles available
            text: |
              The processor has @{1000 * f} million.
              $$\frac{@{n * c / 1e6}}{@{1000 * f}} = @{pct(n * c / (f * 1e9), 0)}$$
        takeaway: The cost of polling is the polling rate times the cycles for each poll.
      - id: dma-break-even
        title: The smallest transfer worth a DMA
        skill: 5
        kind: chain
        variants:
          - {S: 2500, I: 600, c: 40}
          - {S: 4000, I: 500, c: 100}
          - {S: 2200, I: 400, c: 80}
        let:
          n: floor((S + I) / (I + c)) + 1
        prompt: |
          A device sends data in 16-byte chunks. Without DMA, each chunk costs the processor an interrupt of @{I} cycles, plus @{c} cycles of copying. With DMA, a whole transfer costs @{S} cycles of setup, plus one such interrupt. What is the smallest transfer of whole chunks, in bytes, for which DMA uses fewer processor cycles?
        number:
          answer: 16 * n
          unit: bytes
          slips:
            - value: n
              why: That is the number of chunks, each of which is 16 bytes.
            - value: 16 * (n - 1)
              why: At that size the interrupts cost @{(n - 1) * (I + c)} cycles, still less than DMA's setup and final interrupt.
        verify: answer == 16 * min(filter(1:50, g(k) = k * I + k * c > S + I))
        steps:
          - title: Find the cost that is fixed
            text: |
              DMA takes $@{S} + @{I} = @{S + I}$ cycles, whatever the size.
          - title: Find where the growing cost catches up
            text: |
              Without it, each chunk takes @{I + c} cycles. The two are level at
              $$\frac{@{S + I}}{@{I + c}} \approx @{fix((S + I) / (I + c), 2)}\ \text{chunks}$$
          - title: Take the next whole chunk
            text: |
              DMA first wins at @{n} chunks, which is $@{n} \times 16 = @{16 * n}$ bytes.
        takeaway: DMA trades a cost for every chunk for one fixed cost, so it wins on large transfers.
      - id: request-bottleneck
        title: The part that limits a server
        skill: 6
        kind: chain
        variants:
          - {c: 20000, B: 960, n: 4, d: 40000, key: bus}
          - {c: 30000, B: 1200, n: 3, d: 45000, key: cpu}
          - {c: 15000, B: 1440, n: 2, d: 70000, key: drives}
        prompt: |
          A server reads 8000-byte blocks from @{n} drives, each able to supply @{commas(d)} blocks a second. The blocks share a bus that carries @{B} million bytes a second. Each also takes @{commas(c)} cycles of a 3 GHz processor. All three parts work at once. Which upgrade raises the peak throughput?
        choice:
          pick: key
          options:
            - id: cpu
              text: A faster processor alone
              why: It can already handle @{commas(3e9 / c)} blocks a second, more than reach it.
            - id: bus
              text: A faster bus alone
              why: It can already carry @{commas(125 * B)} blocks a second, and another part cannot keep up with that.
            - id: drives
              text: One more drive alone
              why: One drive is slow, but together they already offer @{commas(n * d)} blocks a second.
            - id: all
              text: Only all three together
              why: Two of the parts have capacity to spare, so lifting the third is enough.
        verify: 't = [c / 3e9, 8000 / (B * 1e6), 1 / d / n]; answer == (max(t) == t[1] ? "cpu" : max(t) == t[2] ? "bus" : "drives")'
        steps:
          - title: Put the storage in blocks per second
            text: |
              The drives work side by side, so they supply $@{n} \times @{commas(d)} = @{commas(n * d)}$.
          - title: Do the same for the bus and the processor
            text: |
              Divide each capacity by what one block needs.
              $$\frac{@{B} \times 10^6}{8000} = @{commas(125 * B)}$$
              $$\frac{3 \times 10^9}{@{commas(c)}} = @{commas(3e9 / c)}$$
          - title: Find the lowest limit
            text: |
              It is @{commas(min(n * d, 125 * B, 3e9 / c))} blocks a second, set by the @{key == "cpu" ? "processor" : key}. Only an upgrade there helps.
        takeaway: Put every part's capacity in the same unit, and upgrade the smallest.
      - id: uneven-controllers
        title: Drives behind two controllers
        skill: 6
        kind: chain
        variants:
          - {a: 5, b: 2, d: 200, c: 600, B: 1100}
          - {a: 6, b: 1, d: 250, c: 800, B: 1500}
          - {a: 7, b: 3, d: 150, c: 750, B: 1400}
        prompt: |
          Each drive can stream @{d} MB/s. The figure gives the most that each controller and the bus can carry. What is the greatest total rate at which data can cross the bus?
        figures:
          - alt: Controller P has @{a} drives and controller Q has @{b}. Each controller carries at most @{c} MB/s, and both feed a bus of @{B} MB/s.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.22
                A [label="@{a} drives"]; B [label="@{plural(b, "drive")}"]
                P [label="Controller P\n@{c} MB/s"]; Q [label="Controller Q\n@{c} MB/s"]
                U [label="Bus\n@{B} MB/s"]
                A -> P -> U; B -> Q -> U
              }
        number:
          answer: c + b * d
          unit: MB/s
          slips:
            - value: B
              why: That pools all the drives, but those behind P cannot use Q's spare capacity.
            - value: c
              why: That is the limit of one controller. The two work side by side.
            - value: (a + b) * d
              why: That adds up the drives, but controller P cannot carry all that its drives offer.
        verify: answer == min([B, 2 * c, (a + b) * d, a * d + c, c + b * d])
        steps:
          - title: Find the limit of the busier branch
            text: |
              The drives behind P offer $@{a} \times @{d} = @{a * d}$ MB/s, but P passes only @{c}.
          - title: Find the limit of the other branch
            text: |
              Q is offered just @{b * d} MB/s, so it passes all of that.
          - title: Join the branches at the bus
            text: |
              Together they bring $@{c} + @{b * d} = @{c + b * d}$ MB/s, which is within the bus's @{B}.
        takeaway: Take the minimum along each branch before adding branches together.
