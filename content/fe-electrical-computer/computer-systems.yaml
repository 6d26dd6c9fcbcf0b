skills:
  - Trace instructions through registers, the stack and addressing modes
  - Find execution time from clock rate, cycle counts and pipelining
  - Compare memory technologies by speed, volatility, refresh and wear
  - Find the chips, address lines and address ranges of a memory system
  - Find cache address fields, hits and average access time
  - Choose a bus and an I/O method, and find the time that they take
lessons:
  - id: processors
    title: Instructions and Performance
    cards:
      - title: Addressing modes
        text: |
          | Mode | Operand |
          |---|---|
          | Immediate | The field $X$ itself |
          | Direct | $M[X]$ |
          | Memory indirect | $M[M[X]]$ |
          | Indexed | $M[X + R]$ |

          Here $M[X]$ is the content of address $X$, and $R$ is a register. A **PC-relative** branch adds a signed offset to the program counter, which normally already points to the next instruction. A 2-byte branch at address 100 with an offset of −10 bytes goes to $102 - 10 = 92$.
      - title: The stack
        text: |
          A stack returns values in the reverse of the order in which they were stored. In most processors it grows **downward**: a push lowers the stack pointer (SP) by the size of the item and then stores it, and a pop reads the item and then raises SP. With SP at 500, pushing a 4-byte word stores it at 496 to 499.

          A **little-endian** machine puts a word's least significant byte at its lowest address. A big-endian machine puts the most significant byte there.
      - title: Execution time
        text: |
          A program of $N$ instructions at the clock frequency $f$ takes
          $$t = \frac{N \times \text{CPI}}{f}$$
          CPI is the average number of cycles per instruction, weighted by the instruction mix. Half at 1 cycle and half at 3 gives a CPI of 2. **Speedup** is old time over new time.

          A **pipeline's** clock period is its slowest stage plus the delay of a pipeline register. Once full, it finishes one instruction per cycle, and stalls add to that. If 10% of instructions stall for 3 cycles, the CPI is 1.3.
    problems:
      - id: four-addressing-modes
        title: One load in four addressing modes
        skill: 1
        variants:
          - {a: 60, b: 70, c: 50, d: 90, R: 30, ind: 50, idx: 90}
          - {a: 70, b: 80, c: 20, d: 60, R: 10, ind: 60, idx: 80}
        prompt: |
          A load instruction has the operand field 40, and the index register holds @{R}. All values are decimal.

          | Address | Content |
          |---|---|
          | 40 | @{a} |
          | 50 | @{b} |
          | 60 | @{c} |
          | 70 | @{d} |

          Match each addressing mode to the value that is loaded.
        match:
          - left: Immediate
            right: '40'
            why: The field is the operand, so memory is not read.
          - left: Direct
            right: '@{a}'
            why: The field is the operand's address.
          - left: Memory indirect
            right: '@{ind}'
            why: Address 40 holds a pointer to address @{a}.
          - left: Indexed
            right: '@{idx}'
            why: The field plus the index register gives address @{40 + R}.
        verify: M(x) = [a, b, c, d][x / 10 - 3]; ind == M(M(40)) and idx == M(40 + R)
        steps:
          - title: Take the field as data, then as an address
            text: |
              Immediate mode loads 40 itself. Direct mode reads address 40 and finds @{a}.
          - title: Follow the pointer
            text: |
              Indirect mode uses that @{a} as a second address, and finds @{ind} there.
          - title: Add the index before reading
            text: |
              The effective address is $40 + @{R} = @{40 + R}$, which holds @{idx}.
        takeaway: Work out the effective address first, and only then read the operand.
      - id: time-from-instruction-mix
        title: Run time from an instruction mix
        skill: 2
        variants:
          - {N: 60, f: 400, a: 50, b: 30, c: 20, cb: 4, cc: 3}
          - {N: 24, f: 120, a: 60, b: 25, c: 15, cb: 5, cc: 2}
          - {N: 150, f: 750, a: 45, b: 35, c: 20, cb: 3, cc: 4}
        let:
          cpi: (a + b * cb + c * cc) / 100
        prompt: |
          A program executes @{N} million instructions on a @{f} MHz processor that does not overlap them.

          | Class | Share | Cycles each |
          |---|---|---|
          | Arithmetic | @{a}% | 1 |
          | Memory | @{b}% | @{cb} |
          | Branch | @{c}% | @{cc} |

          How long does the program take?
        number:
          answer: 1000 * N * cpi / f
          decimals: 0
          unit: ms
          slips:
            - value: 1000 * N * (1 + cb + cc) / 3 / f
              why: That averages the three cycle counts equally instead of weighting them by their shares.
            - value: 1000 * N / f
              why: That allows one cycle for every instruction.
        verify: near(answer / 1000 * f * 1e6, sum(N * 1e4 * [a, b, c] .* [1, cb, cc]))
        steps:
          - title: Weight each class by its share
            text: |
              That gives the average cycles per instruction.
              $$@{a / 100} + @{b / 100} \times @{cb} + @{c / 100} \times @{cc} = @{cpi}$$
          - title: Count the cycles
            text: |
              The whole program needs $(@{N})(@{cpi}) = @{N * cpi}$ million of them.
          - title: Divide by the clock rate
            text: |
              The clock supplies @{f} million cycles each second.
              $$t = \frac{@{N * cpi}}{@{f}} = @{N * cpi / f}\ \text{s}$$
              That is @{1000 * N * cpi / f} ms.
        takeaway: Execution time is instruction count times weighted CPI, divided by clock rate.
      - id: relative-branch-target
        title: Target of a relative branch
        skill: 1
        kind: chain
        variants:
          - {pc: 16912, off: 236}
          - {pc: 8456, off: 243}
          - {pc: 31008, off: 217}
        let:
          s: off - 256
          T: pc + 2 + 2 * s
        prompt: |
          A byte-addressed processor has 16-bit instructions. A branch holds an 8-bit two's complement offset, counted in **instructions** from the address of the instruction that follows it. The branch at `0x@{hex(pc, 4)}` has the offset `0x@{hex(off, 2)}`. What is its target address?
        choice:
          show: '`0x@{hex(it, 4)}`'
          right: {value: T}
          wrong:
            - value: T - 2
              why: That counts from the branch itself. The program counter has already advanced by two bytes.
            - value: pc + 2 + s
              why: That counts the offset in bytes, but each instruction is two bytes long.
            - value: pc + 2 + 2 * off
              why: That reads the offset as +@{off}. Its top bit is 1, so the branch goes backward.
        verify: answer == bitAnd(pc + 2 + leftShift(bitOr(off, 65280), 1), 65535)
        steps:
          - title: Find the address that the offset counts from
            text: |
              The branch takes two bytes, so the next instruction is at `0x@{hex(pc + 2, 4)}`.
          - title: Turn the offset into signed bytes
            text: |
              Its top bit is set, so it means $@{off} - 256 = @{s}$ instructions. That is @{-2 * s} bytes backward, or `0x@{hex(-2 * s, 2)}`.
          - title: Move back by that distance
            text: |
              In hexadecimal, `@{hex(pc + 2, 4)}` minus `@{hex(-2 * s, 2)}` is `@{hex(T, 4)}`.
        takeaway: Sign-extend and scale a branch offset, then add it to the updated program counter.
      - id: byte-on-the-stack
        title: A byte left on the stack
        skill: 1
        kind: chain
        variants:
          - {sp: 8192, a: 4772, b: 15473}
          - {sp: 4096, a: 11150, b: 20933}
          - {sp: 12288, a: 18137, b: 6242}
        let:
          s: a + b
        prompt: |
          A little-endian, byte-addressed processor has 16-bit registers. `PUSH` subtracts 2 from SP and then stores a word; `POP` loads a word and then adds 2. Initially SP is `0x@{hex(sp, 4)}`, R1 is `0x@{hex(a, 4)}` and R2 is `0x@{hex(b, 4)}`.

          ```text
          PUSH R1
          PUSH R2
          POP  R3
          ADD  R3, R1  ; R3 = R3 + R1
          PUSH R3
          ```

          Afterward, which byte is at the address `0x@{hex(sp - 3, 4)}`?
        choice:
          show: '`0x@{hex(it, 2)}`'
          right: {value: floor(s / 256)}
          wrong:
            - value: mod(s, 256)
              why: That is the sum's low byte, which a little-endian machine stores at the lower address, `0x@{hex(sp - 4, 4)}`.
            - value: floor(b / 256)
              why: That byte of R2 was there, but the pop freed its place and the last push overwrote it.
            - value: floor(2 * a / 256)
              why: That pops the value of R1. A stack returns the word pushed most recently, which is R2's.
        run:
          python: |
            mem, sp = bytearray(65536), @{sp}
            def push(v):
                global sp
                sp -= 2
                mem[sp:sp + 2] = v.to_bytes(2, "little")
            push(@{a})
            push(@{b})
            r3 = int.from_bytes(mem[sp:sp + 2], "little")
            sp += 2
            push(r3 + @{a})
            print(mem[@{sp - 3}])
        steps:
          - title: Follow the stack pointer
            text: |
              The two pushes store R1 at `@{hex(sp - 2, 4)}` and R2 at `@{hex(sp - 4, 4)}`. The pop copies R2's value into R3 and frees its place, so the last push stores at `@{hex(sp - 4, 4)}` again.
          - title: Find the word that is pushed last
            text: |
              Adding `@{hex(b, 4)}` and `@{hex(a, 4)}`, with a carry out of the low byte, gives `@{hex(s, 4)}`.
          - title: Lay out its two bytes
            text: |
              Little-endian order puts the low byte, `@{hex(mod(s, 256), 2)}`, at `@{hex(sp - 4, 4)}`. The high byte, `@{hex(floor(s / 256), 2)}`, goes at `@{hex(sp - 3, 4)}`.
        takeaway: Track the stack pointer through every push and pop, and apply byte order last.
      - id: faster-unit-slower-clock
        title: A faster multiplier with a slower clock
        skill: 2
        kind: chain
        variants:
          - {p: 20, c1: 12, c2: 3, c: 2, f1: 200, f2: 180}
          - {p: 10, c1: 16, c2: 4, c: 1, f1: 500, f2: 400}
          - {p: 25, c1: 10, c2: 2, c: 2, f1: 120, f2: 100}
        let:
          q: p / 100
          A: q * c1 + (1 - q) * c
          B: q * c2 + (1 - q) * c
        prompt: |
          Multiplications make up @{p}% of the instructions that a program executes. Each takes @{c1} cycles, and every other instruction takes @{c}. A redesign cuts multiplication to @{c2} cycles, but lowers the clock from @{f1} MHz to @{f2} MHz. The program's overall speedup is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: A / B * f2 / f1}
          wrong:
            - value: A / B
              why: That compares cycle counts only. Each of the new cycles is longer.
            - value: f2 / f1 / (1 - q + q * c2 / c1)
              why: That puts @{p}% into Amdahl's law as a share of the time. It is a share of the instructions, and these are the slow ones.
            - value: A / B * f1 / f2
              why: That has the clock ratio upside down, so that the slower clock seems to help.
        verify: near(answer * (p * c2 / f2 + (100 - p) * c / f2), p * c1 / f1 + (100 - p) * c / f1)
        steps:
          - title: Find the average cycles per instruction for each design
            text: |
              The mix is the same before and after.
              $$@{q} \times @{c1} + @{1 - q} \times @{c} = @{A}$$
              $$@{q} \times @{c2} + @{1 - q} \times @{c} = @{B}$$
          - title: Turn cycles into time
            text: |
              Divide each by its own clock rate, in cycles per nanosecond.
              $$t_\text{old} = \frac{@{A}}{@{f1 / 1000}} \approx @{fix(1000 * A / f1, 2)}\ \text{ns}$$
              $$t_\text{new} = \frac{@{B}}{@{f2 / 1000}} \approx @{fix(1000 * B / f2, 2)}\ \text{ns}$$
          - title: Divide the old time by the new
            text: |
              The instruction count is unchanged, so it cancels.
              $$\frac{@{fix(1000 * A / f1, 2)}}{@{fix(1000 * B / f2, 2)}} \approx @{fix(A / B * f2 / f1, 2)}$$
        takeaway: Compare designs by time per instruction, since neither CPI nor clock rate decides alone.
      - id: pipeline-speedup-with-stalls
        title: Speedup of a real pipeline
        skill: 2
        kind: chain
        variants:
          - {d: [250, 350, 150, 300, 200], r: 50, b: 20, tk: 60, pen: 2}
          - {d: [200, 150, 220, 260, 170], r: 40, b: 25, tk: 40, pen: 3}
          - {d: [400, 300, 450, 420, 330], r: 50, b: 15, tk: 60, pen: 2}
        let:
          T1: sum(d)
          T: max(d) + r
          cpi: 1 + b * tk * pen / 10000
        prompt: |
          An unpipelined processor completes each instruction in one long cycle, made of five stages with delays of @{d} ps. The stages are then pipelined, which adds @{r} ps of register delay to each. Branches are @{b}% of the instructions, and the @{tk}% of them that are taken each cost @{pen} stall cycles. For a long program, the speedup is most nearly:
        choice:
          show: '@{fix(it, 2)}'
          right: {value: T1 / (T * cpi)}
          wrong:
            - value: T1 / T
              why: That finishes one instruction every cycle and ignores the branch stalls.
            - value: T1 / (T * (1 + b * pen / 100))
              why: That stalls on every branch, but only the taken ones cost extra cycles.
            - value: T1 / (max(d) * cpi)
              why: That leaves the register delay out of the pipeline's clock period.
        verify: cycles = 10000 - b * tk + b * tk * (1 + pen); near(answer * cycles * max(d + r), 10000 * sum(d))
        steps:
          - title: Find both clock periods
            text: |
              Without pipelining, the five delays add to @{commas(T1)} ps. With it, every stage gets as long as the slowest one needs.
              $$T = @{max(d)} + @{r} = @{T}\ \text{ps}$$
          - title: Add the stalls to the ideal CPI
            text: |
              The fraction of instructions that stall is $(@{b / 100})(@{tk / 100}) = @{b * tk / 10000}$.
              $$\text{CPI} = 1 + @{b * tk / 10000} \times @{pen} = @{cpi}$$
          - title: Compare the average times per instruction
            text: |
              In a long program, the few cycles spent filling the pipeline do not matter.
              $$\frac{@{T1}}{(@{cpi})(@{T})} \approx @{fix(T1 / (T * cpi), 2)}$$
        takeaway: Unequal stages, register delay and stalls each keep a pipeline's speedup below its number of stages.
  - id: memory-systems
    title: Memory Technology and Organization
    cards:
      - title: Kinds of memory
        text: |
          | Type | Volatile | Suits |
          |---|---|---|
          | SRAM | Yes | Caches |
          | DRAM | Yes | Main memory |
          | EEPROM | No | Settings |
          | NAND flash | No | Bulk storage |

          SRAM is the fastest but needs about six transistors per bit. DRAM needs only one and a capacitor, but every row must be **refreshed** periodically. EEPROM can be rewritten a byte at a time. Flash is erased in blocks, and each block survives a limited number of erasures. Wear leveling spreads them evenly, so a 1 GB device rated for 1,000 cycles can absorb 1,000 GB of internal writes.
      - title: Building a memory from chips
        text: |
          A chip described as 8K × 4 has 8K words of 4 bits, where K is 1,024. Since 8K is $2^{13}$, it has 13 address pins.

          Put chips side by side to **widen** the word, and stack such banks to add **more words**. All the chips share the low address lines, and a decoder uses the high ones to select a bank. A 32K × 8 memory takes four banks of two of these chips, with two lines going to the decoder.
      - title: Address ranges
        text: |
          A block of $N$ bytes that begins at $S$ ends at $S + N - 1$. In hexadecimal, 1 KiB is `0x400` and 4 KiB is `0x1000`. So 4 KiB starting at `0x3000` ends at `0x3FFF`.

          To find where a chip responds, write down the high address bits that select it. Fill the rest with zeros for its first address, and with ones for its last. An address line that is connected to nothing can take either value, so the chip appears at more than one place.
    problems:
      - id: choose-memory-technology
        title: Choosing a memory technology
        skill: 3
        variants:
          - {key: ee, need: 'A meter with no battery must keep 200 bytes of calibration data when unplugged, and must rewrite single bytes without erasing their neighbors.', first: 'The data must outlast the power, which rules out both kinds of RAM.', second: 'NAND flash erases whole blocks. EEPROM rewrites one byte at a time, and its small capacity is enough.'}
          - {key: sram, need: 'A processor needs a 32 KiB buffer that is rewritten constantly. Every access must finish in 2 ns, with no pauses, and the contents may be lost at power-off.', first: 'Nothing has to survive power-off, and constant fast writing rules out EEPROM and flash, which write slowly and wear out.', second: 'DRAM takes tens of nanoseconds and pauses for refresh. SRAM does neither, and so small a buffer is affordable.'}
          - {key: dram, need: 'A video processor needs 8 GiB of working storage that is rewritten many times a second, at the lowest cost per bit. The contents may be lost at power-off.', first: 'Nothing has to survive power-off, and such frequent rewriting would soon wear out EEPROM or flash.', second: 'An SRAM cell has about six transistors. A DRAM cell has one and a capacitor, so it is far cheaper at this size.'}
        prompt: |
          @{need} Which technology fits best?
        choice:
          pick: key
          options:
            - id: sram
              text: SRAM
              why: 'SRAM is fast, but @{key == "ee" ? "static means only that it needs no refresh. It still forgets without power" : "its large cells make gigabytes of it very costly"}.'
            - id: dram
              text: DRAM
              why: 'DRAM stores charge that leaks, so it @{key == "ee" ? "loses its data without power" : "must pause for refresh, and its accesses are too slow as well"}.'
            - id: ee
              text: EEPROM
              why: EEPROM takes milliseconds to write and wears out, so it cannot serve as working storage.
            - id: nand
              text: NAND flash
              why: NAND flash is cheap per bit, but it must be erased a block at a time, and each erasure wears it.
        steps:
          - title: Decide between volatile and nonvolatile memory
            text: |
              @{first}
          - title: Compare the two that remain
            text: |
              @{second}
          - title: Check that its drawback does not matter
            text: |
              @{key == "ee" ? "EEPROM writes slowly and wears out, but calibration data seldom changes." : key == "sram" ? "SRAM has the highest cost per bit, but 32 KiB is only about a quarter of a million bits." : "DRAM must be refreshed, but that takes only a few percent of its time."}
        takeaway: Choose memory by volatility and write pattern first, then by speed and cost.
      - id: dram-refresh-share
        title: Time lost to refresh
        skill: 3
        variants:
          - {W: 16, col: 10, t: 90, T: 64}
          - {W: 4, col: 9, t: 120, T: 32}
          - {W: 64, col: 11, t: 80, T: 64}
        let:
          bits: 20 + log2(W)
          rows: 2^(bits - col)
          busy: rows * t / 1e6
        prompt: |
          A single-bank DRAM is organized as @{W}M × 8, where M is $2^{20}$. Its column address has @{col} bits. Rows are refreshed one at a time, each taking @{t} ns, and every row must be refreshed once in @{T} ms. What percentage of the time is spent refreshing?
        number:
          answer: 100 * busy / T
          decimals: 2
          unit: '%'
          slips:
            - value: 2^col * t / 1e4 / T
              why: That counts the columns. Refresh works through the rows, which use the other @{bits - col} address bits.
            - value: 800 * busy / T
              why: That refreshes the eight bits of a word separately, but they share an address and are refreshed together.
        verify: near(answer / 100 * T * 1e6 / t * 2^col, W * 1048576)
        steps:
          - title: Find the number of rows
            text: |
              Addressing @{W}M words takes @{bits} bits. The column uses @{col}, and the rest select the row.
              $$2^{@{bits - col}} = @{commas(rows)}$$
          - title: Find the time for one pass through them
            text: |
              One operation restores every cell of a row.
              $$(@{commas(rows)})(@{t}\ \text{ns}) \approx @{fix(busy, 4)}\ \text{ms}$$
          - title: Compare it with the refresh interval
            text: |
              One such pass is needed in every @{T} ms.
              $$\frac{@{fix(busy, 4)}}{@{T}} \approx @{pct(busy / T, 2)}$$
        takeaway: Refresh overhead depends on the number of rows, not on the number of bits.
      - id: flash-logger-life
        title: Life of a flash data logger
        skill: 3
        kind: chain
        variants:
          - {B: 512, pg: 64, cyc: 10000, r: 4, rec: 128}
          - {B: 1024, pg: 128, cyc: 3000, r: 2, rec: 256}
          - {B: 2048, pg: 64, cyc: 5000, r: 5, rec: 1024}
        let:
          W: B * pg * cyc
          Y: W / r / 3.15e7
        prompt: |
          A NAND flash chip has @{commas(B)} erase blocks, each of @{pg} pages of 2,048 bytes. A block survives @{commas(cyc)} erasures. A logger saves @{r} records of @{commas(rec)} bytes every second, and each record uses up a fresh page. It cycles evenly through the chip, erasing a block just before refilling it. Taking a year as $3.15 \times 10^7$ s, the chip's life is most nearly:
        choice:
          show: '@{sig(it, 2)} years'
          right: {value: Y}
          wrong:
            - value: Y * 2048 / rec
              why: That packs @{2048 / rec} records into each page, but every record uses a whole one.
            - value: Y / pg
              why: That erases a block for every record. One erasure provides @{pg} fresh pages.
            - value: Y * r
              why: That uses one page per second instead of @{r}.
        verify: lap = B * pg / r; near(answer * 3.15e7 / lap, cyc)
        steps:
          - title: Find how long one pass through the chip takes
            text: |
              The chip has $(@{B})(@{pg}) = @{commas(B * pg)}$ pages. Record size does not matter, since each record takes one page.
              $$\frac{@{commas(B * pg)}}{@{r}} \approx @{commas(B * pg / r)}\ \text{s}$$
          - title: Count the passes that the chip survives
            text: |
              Each pass erases every block once, so there can be @{commas(cyc)} passes.
              $$\begin{aligned} t &= (@{commas(cyc)})(@{commas(B * pg / r)}) \\ &\approx @{sci(W / r, 3)}\ \text{s} \end{aligned}$$
          - title: Express that in years
            text: |
              The logger runs all the time.
              $$\frac{@{sci(W / r, 3)}}{3.15 \times 10^7} \approx @{sig(Y, 2)}$$
        takeaway: Flash wears according to the pages consumed, which can far exceed the bytes saved.
      - id: chips-and-decoder
        title: Chips and decoder for a memory
        skill: 4
        variants:
          - {W: 512, w: 32, C: 64, c: 8}
          - {W: 128, w: 16, C: 32, c: 4}
          - {W: 256, w: 16, C: 16, c: 8}
        let:
          banks: W / C
          wide: w / c
          N: banks * wide
        prompt: |
          A word-addressed memory of @{W}K words of @{w} bits is built from @{C}K × @{c} chips. One decoder drives all the chip-select inputs. How many chips are needed, and how many address lines go to the decoder?
        choice:
          show: '@{it[1]} chips and @{it[2]} lines'
          right: {value: '[N, log2(banks)]'}
          wrong:
            - value: '[N, log2(N)]'
              why: That gives every chip its own select signal. The @{wide} chips that form a word must be selected together.
            - value: '[banks, log2(banks)]'
              why: That provides enough addresses, but only @{c} of the @{w} bits at each one.
            - value: '[N, 10 + log2(C)]'
              why: Those lines go to the chips' own address pins. The decoder gets only the lines above them.
        verify: answer[1] * C * c == W * w and 2^answer[2] * C == W
        steps:
          - title: Make one bank as wide as a word
            text: |
              Each chip supplies @{c} bits, so a bank has $@{w}/@{c} = @{wide}$ chips that are selected together.
          - title: Stack banks to reach the number of words
            text: |
              A bank holds @{C}K words, so there are $@{W}/@{C} = @{banks}$ banks.
              $$(@{banks})(@{wide}) = @{N}$$
          - title: Split the address
            text: |
              The memory needs @{10 + log2(W)} address lines, and each chip takes the lower @{10 + log2(C)}. The other @{log2(banks)} choose among the @{banks} banks.
        takeaway: The decoder selects banks, so word width adds chips without adding decoder inputs.
      - id: end-of-ram
        title: The last address of a RAM block
        skill: 4
        kind: chain
        variants:
          - {S: 16384, rom: 11, n: 2, kb: 16}
          - {S: 8192, rom: 10, n: 5, kb: 8}
          - {S: 4096, rom: 6, n: 3, kb: 8}
        let:
          ram: n * kb / 8
          R0: S + 1024 * rom
          E: R0 + 1024 * ram - 1
        prompt: |
          In a byte-addressed system, @{rom} KiB of ROM begins at `0x@{hex(S, 4)}`. RAM follows it with no gap, and consists of @{n} byte-wide chips that each store @{commas(kb * 1024)} bits. With 1 KiB = 1,024 bytes, what is the highest RAM address?
        choice:
          show: '`0x@{hex(it, 4)}`'
          right: {value: E}
          wrong:
            - value: E + 1
              why: That is the first address after the RAM. The starting address already holds one of its bytes.
            - value: R0 + 1024 * n * kb - 1
              why: That gives each bit its own address. Eight bits share one.
            - value: E - S
              why: That starts the ROM at address zero instead of `0x@{hex(S, 4)}`.
        verify: (answer - S + 1) * 8 == rom * 8192 + n * kb * 1024
        steps:
          - title: Find where the RAM begins
            text: |
              Each KiB is `0x400` bytes, so the ROM takes `0x@{hex(1024 * rom, 4)}`. Adding that to its start gives `0x@{hex(R0, 4)}`.
          - title: Find the RAM's size in bytes
            text: |
              Each address holds eight bits.
              $$\frac{@{n}(@{commas(kb * 1024)})}{8} = @{commas(1024 * ram)}$$
              That is @{ram} KiB, or `0x@{hex(1024 * ram, 4)}`.
          - title: Go to its final byte
            text: |
              Start plus size is `0x@{hex(E + 1, 4)}`, the first free address. The RAM ends one below it, at `0x@{hex(E, 4)}`.
        takeaway: A block's last address is its start plus its size in bytes, minus one.
      - id: partial-decoding-alias
        title: Two addresses for one byte
        skill: 4
        kind: chain
        variants:
          - {y: 5, off: 436}
          - {y: 3, off: 1322}
          - {y: 6, off: 124}
        let:
          lo: 32768 + 2048 * y + off
        prompt: |
          A processor has the address lines $A_{15}$ to $A_0$. A 3-to-8 decoder is enabled when $A_{15} = 1$, and its select inputs are $A_{13}$ (most significant), $A_{12}$ and $A_{11}$. Of its outputs $Y_0$ to $Y_7$, output $Y_@{y}$ selects a 2K × 8 RAM, whose address pins take $A_{10}$ to $A_0$. Which two processor addresses both reach the RAM's location `0x@{hex(off, 3)}`?
        choice:
          show: '`0x@{hex(it[1], 4)}` and `0x@{hex(it[2], 4)}`'
          right: {value: '[lo, lo + 16384]'}
          wrong:
            - value: '[lo - 32768, lo]'
              why: Those differ in $A_{15}$, but the decoder is disabled when that line is 0.
            - value: '[lo - 2048, lo + 14336]'
              why: That counts the decoder's outputs from 1, so it selects $Y_@{y - 1}$.
            - value: '[32768 + 4096 * mod(y, 4) + off, 49152 + 4096 * mod(y, 4) + off]'
              why: That gives the location three whole hexadecimal digits, which pushes the select bits one place too far left. It has only 11 bits.
        verify: hit(x) = rightArithShift(x, 15) == 1 and bitAnd(rightArithShift(x, 11), 7) == y and bitAnd(x, 2047) == off; hit(answer[1]) and hit(answer[2])
        steps:
          - title: Write down the bits that are fixed
            text: |
              The enable needs $A_{15} = 1$. Output @{y} needs `@{bin(y, 3)}` on $A_{13}$ to $A_{11}$. The location, in 11 bits, is `@{bin(off, 11)}`.
          - title: Find the line that nothing checks
            text: |
              $A_{14}$ goes to neither the decoder nor the RAM, so it can be 0 or 1.

              ```text
              1 0 @{bin(y, 3)} @{bin(off, 11)}
              1 1 @{bin(y, 3)} @{bin(off, 11)}
              ```
          - title: Regroup the bits in fours
            text: |
              The fields do not line up with hexadecimal digits, so regroup from the right. The addresses are `0x@{hex(lo, 4)}` and `0x@{hex(lo + 16384, 4)}`.
        takeaway: Each address line left out of the decoding doubles the number of addresses at which a byte appears.
  - id: caches-and-io
    title: Caches and Interfacing
    cards:
      - title: Where a block goes in a cache
        text: |
          A byte address splits into a **tag**, an **index** and an **offset**. The offset picks a byte in a block, and the index picks a set. A $k$-way cache has $k$ blocks in each set, and a direct-mapped cache has one.

          The block number is the address divided by the block size, rounded down. Its set is that number modulo the number of sets. With 8-byte blocks and 16 sets, address 200 is in block 25, which goes to set 9. A miss loads the whole block and, in a direct-mapped cache, evicts whatever was there.
      - title: Average access time
        text: |
          Every access pays the hit time, and the fraction $m$ that miss pay a penalty as well:
          $$t = t_\text{hit} + m \times t_\text{penalty}$$
          With a 2 ns hit time, a 5% miss rate and a 60 ns penalty, the average is 5 ns.

          With two levels, the first level's penalty is the second level's own average time. That uses the second level's **local** miss rate, which counts only the accesses that reach it.
      - title: Buses
        text: |
          **I²C** addresses many slow chips on one board over two wires. **SPI** is faster and full duplex, with three shared wires and a select wire for each device. **RS-232** links two devices over a short cable. **RS-485** is differential, and joins many devices over as much as 1,200 m.

          An asynchronous serial port wraps each character in a start bit, an optional parity bit, and one or more stop bits. With 8 data bits, no parity and one stop bit, 9,600 bit/s carries 960 bytes per second.
      - title: Polling, interrupts and DMA
        text: |
          With **polling**, the processor checks a device whether or not it has data. With **interrupts**, it pays a fixed cost for each item that arrives. With **direct memory access** (DMA), a controller moves a whole block, and the processor pays only to start and finish it.

          In each case, the processor's load is events per second times cycles per event, divided by the clock rate. So 10,000 interrupts a second at 200 cycles each take 2% of a 100 MHz processor.
    problems:
      - id: choose-a-bus
        title: Choosing a serial bus
        skill: 6
        variants:
          - {key: rs485, need: 'Twenty instruments along 600 m of a noisy factory floor must share one cable at 19.2 kbit/s.', first: 'The link is far too long for the board-level buses, I²C and SPI.', second: 'RS-232 joins just two devices over a short cable. RS-485 lets many share a pair, and its differential signals reject noise.'}
          - {key: i2c, need: 'Six slow sensors on one circuit board must be read through only two microcontroller pins, with no extra transceiver chips.', first: 'Everything is on one board, and both RS-232 and RS-485 would need transceivers.', second: 'SPI needs clock and data wires plus a select for each sensor. I²C sends an address over its two shared wires instead.'}
          - {key: spi, need: 'A converter next to a microcontroller must send and receive at the same time at 20 Mbit/s, with no extra transceiver chips.', first: 'The two chips are side by side, and both RS-232 and RS-485 would need transceivers.', second: 'I²C has one data wire and reaches only a few megabits per second. SPI has a data wire for each direction and runs at tens of megahertz.'}
        prompt: |
          @{need} Which interface fits best?
        choice:
          pick: key
          options:
            - id: i2c
              text: I²C
              why: I²C relies on pull-up resistors, which limit it to short distances and modest speeds.
            - id: spi
              text: SPI
              why: SPI is a short-range bus that needs a separate select wire for each device.
            - id: rs232
              text: RS-232
              why: RS-232 is a slow link between just two devices, and it needs level-shifting transceivers.
            - id: rs485
              text: RS-485
              why: RS-485 is made for long cables and needs a differential transceiver at every device.
        steps:
          - title: Decide between a board-level bus and a cable standard
            text: |
              @{first}
          - title: Compare the two candidates that are left
            text: |
              @{second}
          - title: Check the choice against the remaining need
            text: |
              @{key == "rs485" ? "A standard RS-485 bus allows 32 devices, and carries about 100 kbit/s even at 1,200 m." : key == "i2c" ? "Seven-bit I²C addresses allow far more than six devices, and its standard 100 kbit/s suits slow sensors." : "With one device, SPI needs only four wires, and it moves a bit each way on every clock."}
        takeaway: Choose a bus by distance first, then by the number of devices, pins and speed.
      - id: serial-transfer-time
        title: Time to send a buffer
        skill: 6
        variants:
          - {N: 2400, baud: 19200, stop: 2}
          - {N: 7200, baud: 57600, stop: 1}
          - {N: 1920, baud: 9600, stop: 1}
        let:
          bits: 10 + stop
        prompt: |
          A buffer holds @{commas(N)} samples of 16 bits each. It is sent through an asynchronous serial port at @{commas(baud)} bit/s, using 8 data bits, even parity and @{plural(stop, "stop bit")}. With no idle time between characters, how long does the transfer take?
        number:
          answer: 2 * N * bits / baud
          decimals: 2
          unit: s
          slips:
            - value: 16 * N / baud
              why: That counts only the data bits and none of the framing.
            - value: 2 * N * (bits - 1) / baud
              why: That forgets the start bit, which every character has although the format does not list it.
        verify: near(answer * baud * 8 / sum([1, 8, 1, stop]), 16 * N)
        steps:
          - title: Count the bits in one character
            text: |
              A start bit comes before the data, and the parity and stop bits follow it.
              $$1 + 8 + 1 + @{stop} = @{bits}$$
          - title: Count the characters
            text: |
              A 16-bit sample needs two characters, each with its own framing, so there are @{commas(2 * N)}.
          - title: Divide the bits by the line rate
            text: |
              Framing bits last as long as data bits.
              $$t = \frac{(@{commas(2 * N)})(@{bits})}{@{commas(baud)}} = @{fix(2 * N * bits / baud, 2)}\ \text{s}$$
        takeaway: Every asynchronous character carries its own start, parity and stop bits.
      - id: cache-tag-width
        title: Width of a cache tag
        skill: 5
        variants:
          - {A: 32, C: 64, k: 4, B: 32}
          - {A: 36, C: 256, k: 8, B: 64}
          - {A: 24, C: 8, k: 2, B: 16}
        let:
          sets: C * 1024 / (B * k)
          ib: log2(sets)
          ob: log2(B)
          t: A - ib - ob
        prompt: |
          A processor uses @{A}-bit byte addresses. Its @{k}-way set-associative cache holds @{C} KiB of data in blocks of @{B} bytes (1 KiB = 1,024 bytes). How many bits are in each tag?
        choice:
          show: '@{it}'
          right: {value: t}
          wrong:
            - value: t - log2(k)
              why: That indexes every block, as in a direct-mapped cache. The index selects a set of @{k}.
            - value: A - ib
              why: That removes the index but leaves the @{ob} offset bits in the tag.
            - value: A - ob
              why: That has no index at all, as in a fully associative cache.
        verify: 2^answer * (C * 1024 / k) == 2^A
        steps:
          - title: Find the offset field
            text: |
              Choosing one of a block's @{B} bytes takes $\log_2 @{B} = @{ob}$ bits.
          - title: Find the index field
            text: |
              Each set holds @{k} blocks, so the number of sets is
              $$\frac{@{commas(C * 1024)}}{(@{k})(@{B})} = @{sets}$$
              Choosing one takes @{ib} bits.
          - title: Give the rest of the address to the tag
            text: |
              The tag tells apart all the blocks that share a set.
              $$@{A} - @{ib} - @{ob} = @{t}$$
        takeaway: At a fixed cache size, each doubling of associativity moves one bit from the index to the tag.
      - id: two-level-access-time
        title: Average access time with two caches
        skill: 5
        kind: chain
        variants:
          - {m1: 80, m2: 20, t1: 1, t2: 10, tm: 100}
          - {m1: 100, m2: 30, t1: 2, t2: 12, tm: 80}
          - {m1: 60, m2: 24, t1: 1.5, t2: 15, tm: 120}
        let:
          a: m1 / 1000
          b: m2 / m1
          pen: t2 + b * tm
        prompt: |
          Of every 1,000 memory references, @{m1} miss in the L1 cache, and @{m2} of those also miss in L2. Checking L1 takes @{t1} ns. After an L1 miss, checking L2 takes a further @{t2} ns. After an L2 miss, main memory takes a further @{tm} ns. The average access time is most nearly:
        choice:
          show: '@{fix(it, 1)} ns'
          right: {value: t1 + a * pen}
          wrong:
            - value: t1 + a * (t2 + m2 / 1000 * tm)
              why: That uses @{m2} in 1,000 as L2's own miss rate, but only @{m1} references ever reach L2.
            - value: t1 + a * (t2 + tm)
              why: That sends every L1 miss on to main memory, as if L2 never hit.
            - value: t1 + m2 / 1000 * tm
              why: That leaves out the time spent checking L2.
        verify: near(1000 * answer, (1000 - m1) * t1 + (m1 - m2) * (t1 + t2) + m2 * (t1 + t2 + tm))
        steps:
          - title: Find each level's own miss rate
            text: |
              L1 sees every reference and misses $@{m1}/1000 = @{a}$ of them. L2 sees only those, and misses $@{m2}/@{m1} = @{b}$.
          - title: Find the average cost of an L1 miss
            text: |
              It always pays for L2, and sometimes for main memory.
              $$@{t2} + (@{b})(@{tm}) = @{pen}\ \text{ns}$$
          - title: Add that penalty to the L1 time
            text: |
              Every reference checks L1, whether it hits or not.
              $$@{t1} + (@{a})(@{pen}) = @{t1 + a * pen}\ \text{ns}$$
        takeaway: In the nested access-time formula, each miss rate counts only the references that reach that level.
      - id: dma-block-size
        title: Block size for a DMA transfer
        skill: 6
        kind: chain
        variants:
          - {f: 100, r: 750, w: 2, a: 500, b: 700, p: 2}
          - {f: 200, r: 1500, w: 4, a: 600, b: 900, p: 3}
          - {f: 80, r: 400, w: 2, a: 800, b: 1200, p: 5}
        let:
          budget: f * 1e4 * p
          n: budget / (a + b)
          need: 1000 * r * w / n
        prompt: |
          A converter produces @{commas(r * 1000)} samples per second, each of @{8 * w} bits. DMA moves them to memory in blocks. For each block, the processor spends @{a} cycles on setup and @{commas(b)} cycles on the completion interrupt, and is otherwise not slowed. Its clock is @{f} MHz. To keep this work within @{p}% of the processor's time, the smallest block is most nearly:
        choice:
          show: '@{commas(it)} bytes'
          right: {value: need}
          wrong:
            - value: need / w
              why: That is the number of samples in a block, and each sample is @{w} bytes.
            - value: need * b / (a + b)
              why: That counts the completion interrupt but not the setup, which every block also needs.
            - value: need * 8
              why: That is the size of the block in bits.
        verify: gap = answer / w / (1000 * r); near((a + b) / (f * 1e6) / gap, p / 100)
        steps:
          - title: Find the cycles that may be spent each second
            text: |
              The allowance is @{p}% of the clock.
              $$(@{p / 100})(@{f} \times 10^6) = @{commas(budget)}$$
          - title: Find how many blocks that pays for
            text: |
              A block costs $@{a} + @{b} = @{a + b}$ cycles, whatever its size.
              $$\frac{@{commas(budget)}}{@{a + b}} \approx @{commas(n)}$$
          - title: Share one second's data among those blocks
            text: |
              At @{w} bytes per sample, @{commas(1000 * r * w)} bytes arrive each second.
              $$\frac{@{commas(1000 * r * w)}}{@{commas(n)}} \approx @{commas(need)}$$
        takeaway: DMA costs the processor a fixed amount per block, so larger blocks mean a lighter load.
      - id: direct-mapped-hits
        title: Hits in a direct-mapped cache
        skill: 5
        kind: chain
        variants:
          - {ad: [4, 12, 68, 8, 36, 44, 72, 32], res: [Miss, Hit, Miss, Miss, Miss, Hit, Miss, Hit], H: 3, seen: 5}
          - {ad: [20, 84, 28, 48, 88, 60, 16, 24], res: [Miss, Miss, Miss, Miss, Miss, Hit, Miss, Hit], H: 2, seen: 5}
          - {ad: [40, 32, 0, 104, 12, 100, 44, 8], res: [Miss, Hit, Miss, Miss, Hit, Hit, Miss, Hit], H: 4, seen: 5}
        let:
          bl: floor(ad / 16)
          slot: mod(bl, 4)
        prompt: |
          A direct-mapped cache has four lines of 16 bytes each, and starts empty. A read takes 2 ns if it hits and 50 ns in all if it misses. A program reads single bytes at these decimal addresses, in order:

          @{ad}

          How long do the eight reads take?
        choice:
          show: '@{it} ns'
          right: {value: 2 * H + 50 * (8 - H)}
          wrong:
            - value: 2 * seen + 50 * (8 - seen)
              why: That misses only on the first use of each block. Two of the blocks share a line and evict each other.
            - value: '400'
              why: That misses on every new address, but a miss loads all 16 bytes of a block.
            - value: 16 + 50 * (8 - H)
              why: That adds the 2 ns to the misses too, but their 50 ns is already the whole time.
        run:
          python: |
            lines, t = {}, 0
            for a in @{ad}:
                index, tag = (a >> 4) & 3, a >> 6
                t += 2 if lines.get(index) == tag else 50
                lines[index] = tag
            print(t)
        steps:
          - title: Find each address's block and line
            text: |
              Dividing by 16 and rounding down gives the blocks @{bl}. A block's line is its number modulo 4.
          - title: Track what each line holds
            text: |
              A read hits only if its block was the last one loaded into that line.

              | Block | Line | Result |
              |---|---|---|
              | @{bl[1]} | @{slot[1]} | @{res[1]} |
              | @{bl[2]} | @{slot[2]} | @{res[2]} |
              | @{bl[3]} | @{slot[3]} | @{res[3]} |
              | @{bl[4]} | @{slot[4]} | @{res[4]} |
              | @{bl[5]} | @{slot[5]} | @{res[5]} |
              | @{bl[6]} | @{slot[6]} | @{res[6]} |
              | @{bl[7]} | @{slot[7]} | @{res[7]} |
              | @{bl[8]} | @{slot[8]} | @{res[8]} |
          - title: Add the times
            text: |
              There are @{H} hits and @{8 - H} misses.
              $$@{H}(2) + @{8 - H}(50) = @{2 * H + 50 * (8 - H)}\ \text{ns}$$
        takeaway: Blocks that share a line of a direct-mapped cache evict each other even while other lines are empty.
