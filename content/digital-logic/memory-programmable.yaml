skills:
  - Relate a memory's capacity to its address and data lines
  - Explain how SRAM, DRAM and flash cells behave
  - Build a wider or deeper memory from small chips
  - Find the addresses that select a chip
  - Read and plan the logic in a ROM or PLA
  - Count the lookup tables that a function needs
lessons:
  - id: memory-chips
    title: Memory Chips and Their Cells
    cards:
      - title: Words and addresses
        text: |
          A memory is a numbered list of **words**. With $a$ address bits it has $2^a$ words, and each word has one bit for every data line. In memory sizes, K or Ki means $2^{10} = 1024$, and M or Mi means $2^{20}$. A byte (B) is 8 bits.

          This chip has $2^{11} = 2048$ words of 8 bits, so it is called a 2K × 8 memory and holds 2 KiB. Some chips save pins by taking the address in two parts, a row and then a column.
        figures:
          - alt: Eleven address lines enter a 2K by 8 memory, and eight data lines connect to it.
            graph: |
              digraph {
                rankdir=LR
                a [shape=plain, label="Address"]; m [shape=box, label="2K × 8"]; d [shape=plain, label="Data"]
                a -> m [label=11]; m -> d [label=8, dir=both]
              }
      - title: Four ways to keep a bit
        text: |
          - **SRAM** uses two inverters in a loop, which hold the bit for as long as they have power.
          - **DRAM** uses charge on a tiny capacitor. The charge leaks, so each row must be read and rewritten, or **refreshed**, many times a second.
          - **Flash** traps charge behind an insulator, where it stays without power. It is erased in blocks, and erasing slowly wears it out.
          - **Mask ROM** has its bits built into the wiring at the factory.
      - title: A small charge on a long wire
        text: |
          A capacitance $C$ at voltage $V$ holds a charge $CV$. Reading a DRAM cell joins it to a **bit line** of much larger capacitance, and their total charge spreads over both. A 10 fF cell at 1 V and a 90 fF line at 0.5 V settle at
          $$\frac{10(1) + 90(0.5)}{10 + 90} = 0.55\ \text{V}$$
          A steady leak $I$ lowers a cell's voltage by $\Delta V$ in a time $C\,\Delta V/I$. The prefix f, for femto, means $10^{-15}$.
    problems:
      - id: capacity-from-pins
        title: Capacity from a pin count
        skill: 1
        variants:
          - {a: 15, d: 16}
          - {a: 18, d: 4}
          - {a: 13, d: 32}
        let:
          K: 2^(a - 10)
        prompt: |
          An SRAM chip has @{a} address lines and @{d} data lines, and every address holds one word. What is its capacity in KiB? One KiB is 1024 bytes of 8 bits.
        number:
          answer: K * d / 8
          unit: KiB
          slips:
            - value: K * d
              why: That counts bits in units of 1024. Divide by 8 to get bytes.
            - value: K
              why: That takes every word to be one byte, but these words have @{d} bits.
        verify: near(log2(answer * 8192 / d), a)
        steps:
          - title: Count the words
            text: |
              Each address line doubles the number of addresses. Ten of them give 1K, and the other @{a - 10} multiply that by $2^@{a - 10} = @{K}$.
          - title: Find the size of a word
            text: |
              A word has one bit for each data line, so its size in bytes is $@{d}/8 = @{d / 8}$.
          - title: Multiply the two
            text: |
              There are @{K}K words of that size.
              $$@{K} \times @{d / 8} = @{K * d / 8}\ \text{KiB}$$
        takeaway: Capacity doubles with each address line, but grows only in proportion to the data lines.
      - id: identify-the-memory
        title: Four chips on a test bench
        skill: 2
        prompt: |
          Four unlabeled memory chips are tested. Match each finding to the kind of memory.
        match:
          - left: Forgets if left idle, even with power on
            right: DRAM
            why: Its capacitors leak unless their rows are refreshed.
          - left: Keeps data while idle, but not unpowered
            right: SRAM
            why: Its inverter loops restore themselves, but only while they have a supply.
          - left: Keeps data unpowered, erases in blocks
            right: Flash
            why: Its trapped charge needs no supply, and it is removed from many cells at once.
          - left: Keeps data unpowered, can never change
            right: Mask ROM
            why: Its bits are connections made when the chip was manufactured.
        steps:
          - title: Sort the chips by what a loss of power does
            text: |
              SRAM and DRAM both lose their contents. Flash and mask ROM both keep theirs.
          - title: Separate the two that forget
            text: |
              An SRAM cell is always driven by its own inverters. Nothing drives an idle DRAM capacitor, so its charge drains away.
          - title: Separate the two that remember
            text: |
              A high voltage can pull the trapped charge out of a block of flash cells. No signal can alter the wiring of a mask ROM.
        takeaway: How a cell stores its bit decides whether it needs power, needs refreshing, or can be rewritten.
      - id: shared-address-pins
        title: An address sent in two halves
        skill: 1
        kind: chain
        variants:
          - {M: 16, w: 4}
          - {M: 16, w: 16}
          - {M: 256, w: 4}
        let:
          B: 20 + log2(M)
          A: B - log2(w)
        prompt: |
          A DRAM stores @{M} Mibit, where 1 Mibit is $2^{20}$ bits, as words of @{w} bits. It takes each word's address in two halves of equal length, one after the other on the same pins. How many address pins does it need?
        number:
          answer: A / 2
          slips:
            - value: A
              why: That is the length of the whole address. The pins carry only half of it at a time.
            - value: B / 2
              why: That gives every bit an address of its own. One address selects a whole word of @{w} bits.
        verify: 2^answer * 2^answer * w == M * 1024 * 1024
        steps:
          - title: Count the things that need an address
            text: |
              The chip holds $@{M} \times 2^{20} = 2^@{B}$ bits, and they are read @{w} at a time. The number of words is
              $$\frac{2^@{B}}{@{w}} = 2^@{A}$$
          - title: Find the length of an address
            text: |
              Choosing one of $2^@{A}$ words takes @{A} bits.
          - title: Use each pin twice
            text: |
              The row half goes first and the column half follows, so the chip needs $@{A}/2 = @{A / 2}$ pins.
        takeaway: When row and column share the address pins, each extra pin quadruples the number of words.
      - id: bit-line-signal
        title: The signal from one cell
        skill: 2
        variants:
          - {cs: 20, cb: 180, V: 1.2}
          - {cs: 25, cb: 100, V: 1.2}
          - {cs: 30, cb: 270, V: 1.5}
        let:
          Q: round(cs * V + cb * V / 2, 6)
          U: round(Q / (cs + cb), 6)
        prompt: |
          A DRAM cell of @{cs} fF stores a 1 as @{V} V. Its bit line, of @{cb} fF, is set to @{V / 2} V and then left floating. The cell's transistor, drawn as a switch, now closes. By how many millivolts does the bit line rise?
        figures:
          - alt: A switch joins a cell capacitor of @{cs} fF to a bit line capacitance of @{cb} fF. The other side of each is grounded.
            circuit: |
              C 0,0 0,1 Cell | @{cs} fF
              switch 0,0 1,0
              wire 1,0 1.5,0
              C 1.5,0 1.5,1 Bit line | @{cb} fF
              ground 0,1
              ground 1.5,1
        number:
          answer: round(1000 * (U - V / 2), 4)
          unit: mV
          slips:
            - value: 500 * V
              why: That lifts the line to the cell's full voltage. A capacitor is not a supply, and its voltage falls as it gives up charge.
            - value: 250 * V
              why: That averages the two voltages equally. The bit line has far more capacitance, so it moves far less.
            - value: 1000 * U
              why: That is the final voltage. The question asks for the rise from @{V / 2} V.
        verify: near(cb * answer / 1000, cs * (V / 2 - answer / 1000))
        steps:
          - title: Add up the charge before the switch closes
            text: |
              Each capacitor holds its capacitance times its voltage. In femtocoulombs, the total is
              $$@{cs}(@{V}) + @{cb}(@{V / 2}) = @{Q}$$
          - title: Spread it over both capacitors
            text: |
              No charge is lost, and the two end at one voltage.
              $$\frac{@{Q}}{@{cs} + @{cb}} = @{U}\ \text{V}$$
          - title: Find the change on the line
            text: |
              It rises by $@{U} - @{V / 2} = @{round(U - V / 2, 6)}$ V, or @{round(1000 * (U - V / 2), 4)} mV. The cell has fallen from @{V} V to @{U} V, so it must now be rewritten.
        takeaway: Reading a DRAM cell gives only a small signal and destroys the stored level.
      - id: time-lost-to-refresh
        title: The cost of a leak
        skill: 2
        kind: chain
        variants:
          - {C: 30, low: 0.80, I: 200, R: 8192, t: 100}
          - {C: 25, low: 0.88, I: 250, R: 8192, t: 60}
          - {C: 20, low: 0.72, I: 150, R: 16384, t: 80}
        let:
          dV: round(1.2 - low, 4)
          keep: round(1000 * C * dV / I, 4)
          busy: R * t / 1e6
        prompt: |
          A DRAM cell of @{C} fF is written to 1.20 V, and it reads correctly down to @{low} V. The worst cell leaks a steady @{I} fA, and every row is refreshed just often enough for that cell. The chip has @{commas(R)} rows, refreshed one at a time in @{t} ns each. What percent of its time goes to refreshing?
        number:
          answer: 100 * busy / keep
          decimals: 2
          unit: '%'
          slips:
            - value: 100 * busy / keep * dV / 1.2
              why: That waits until the cell is empty. It becomes unreadable once it has lost @{dV} V.
            - value: 100 * busy / keep * dV / low
              why: That takes @{low} V as the allowed drop. It is the level that must remain.
        verify: near(ode(f(s, v) = -I / C, 0, 1.2, R * t * 1e-9 * 100 / answer), low)
        steps:
          - title: Find how long a cell stays readable
            text: |
              It can lose $1.20 - @{low} = @{dV}$ V. The time is the charge lost over the current, and the two femto prefixes cancel.
              $$\frac{@{C} \times @{dV}}{@{I}} = @{keep / 1000}\ \text{s}$$
          - title: Find how long one full refresh takes
            text: |
              Every row needs its turn within those @{keep} ms.
              $$@{R} \times @{t}\ \text{ns} \approx @{fix(busy, 4)}\ \text{ms}$$
          - title: Compare the two times
            text: |
              For this share of the time, the chip cannot be read or written.
              $$\frac{@{fix(busy, 4)}}{@{keep}} \approx @{pct(busy / keep, 2)}$$
        takeaway: The leakiest cell sets how often a whole DRAM must be refreshed.
  - id: arrays-and-address-decoding
    title: Arrays and Address Decoding
    cards:
      - title: Wider and deeper
        text: |
          For **wider** words, put chips side by side. They get the same address and are selected together, and each supplies some of the bits. Such a set is a **bank**.

          For **more** words, add banks. The low address bits go to every chip, and the high bits go to a decoder that turns on one bank's **chip select** (CS).

          An 8K × 8 memory made of 4K × 4 chips has two banks of two. Lines $A_{11}$ to $A_0$ pick the word, and $A_{12}$ picks the bank.
      - title: The range that a chip answers
        text: |
          Write down the address bits that the chip select requires. Fill the rest with zeros for the lowest address, and with ones for the highest. Then group the bits in fours to get hex.

          This gate needs the top two of 16 bits to be `11`. The range runs from `1100 0000 0000 0000` to all ones, or `C000` to `FFFF`. Each bit that is fixed halves the range, so this is a quarter of the 64K addresses.
        figures:
          - alt: Address lines A15 and A14 feed an AND gate that drives an active-high chip select.
            circuit: |
              AND 0,0
              label 0,-0.25 A_{15}
              label 0,0.25 A_{14}
              label 1,0 CS
      - title: Shortcuts have side effects
        text: |
          If an address line goes neither to a chip nor to its select logic, the chip cannot tell its two values apart. Each word then appears at several addresses, called **aliases**. An 8K chip that is selected throughout a 16K range ignores one line, so every word appears twice.

          Careless select logic can also leave some addresses with no chip, or turn on two chips at once. Two ranges overlap unless they require opposite values of some address bit.
    problems:
      - id: count-the-chips
        title: Chips for a larger memory
        skill: 3
        variants:
          - {D: 128, W: 16, d: 16, w: 8}
          - {D: 64, W: 32, d: 32, w: 8}
          - {D: 256, W: 12, d: 32, w: 4}
        prompt: |
          A board needs a memory of @{D}K words with @{W} bits in each. It will be built from @{d}K × @{w} chips, which hold @{d}K words of @{w} bits. How many chips does it take?
        number:
          answer: (D / d) * (W / w)
          slips:
            - value: D / d
              why: That gives enough words, but each would have only @{w} bits.
            - value: D / d + W / w
              why: That adds the two factors. Every one of the @{D / d} banks needs @{W / w} chips.
        verify: answer * d * 1024 * w == D * 1024 * W
        steps:
          - title: Build one bank of full width
            text: |
              Each chip supplies @{w} bits of a word, so $@{W}/@{w} = @{W / w}$ chips must work side by side.
          - title: Count the banks
            text: |
              A bank still has only @{d}K words, so the board needs $@{D}/@{d} = @{D / d}$ of them.
          - title: Fill the whole array
            text: |
              Each bank has its own set of chips.
              $$@{D / d} \times @{W / w} = @{D * W / (d * w)}$$
        takeaway: Multiply the chips needed for the width by the banks needed for the depth.
      - id: decoded-range
        title: Where a chip sits in memory
        skill: 4
        variants:
          - {k: 3, rev: 6}
          - {k: 6, rev: 3}
          - {k: 1, rev: 4}
        prompt: |
          A processor has the 16 address lines $A_{15}$ to $A_0$. The top three drive a 3-to-8 decoder, with $A_{15}$ as its most significant input. Output $Y_{@{k}}$ selects a RAM chip. Which addresses, in hex and with both ends included, select it?
        figures:
          - alt: A15, A14 and A13 drive the decoder inputs S2, S1 and S0. Its output Y@{k} goes to the chip select of a RAM.
            circuit: |
              box 0.5,0 1.75,1.5
              pin 0.5,0.25 S2
              pin 0.5,0.75 S1
              pin 0.5,1.25 S0
              wire 0.25,0.25 0.5,0.25
              wire 0.25,0.75 0.5,0.75
              wire 0.25,1.25 0.5,1.25
              label 0.25,0.25 A_{15}
              label 0.25,0.75 A_{14}
              label 0.25,1.25 A_{13}
              pin 1.75,0.25 Y@{k}
              wire 1.75,0.25 2.5,0.25
              box 2.5,0 3.5,1.5 RAM
              pin 2.5,0.25 CS
        choice:
          show: '`@{hex(it[1], 4)}` to `@{hex(it[2], 4)}`'
          right: {value: '[8192 * k, 8192 * k + 8191]'}
          wrong:
            - value: '[4096 * k, 4096 * k + 4095]'
              why: That uses @{k} as the first hex digit. That digit covers four address lines, and the decoder reads only three.
            - value: '[8192 * k, 8192 * k + 4095]'
              why: That keeps $A_{12}$ at 0. The decoder ignores that line, so it may be 1 as well.
            - value: '[8192 * rev, 8192 * rev + 8191]'
              why: That reverses the decoder's inputs, making $A_{13}$ the most significant.
        verify: hit(u) = rightArithShift(u, 13) == k; hit(answer[1]) and hit(answer[2]) and not hit(answer[1] - 1) and not hit(answer[2] + 1)
        steps:
          - title: Find the bits that the decoder fixes
            text: |
              Output $Y_{@{k}}$ is active when the top three address bits are `@{bin(k, 3)}`. The other 13 are free.
          - title: Make the free bits as small as possible
            text: |
              All zeros give `@{bin(2 * k, 4)} 0000 0000 0000`, which is `@{hex(8192 * k, 4)}`.
          - title: Make them as large as possible
            text: |
              All ones give `@{bin(2 * k + 1, 4)} 1111 1111 1111`, which is `@{hex(8192 * k + 8191, 4)}`. The range holds 8K addresses, one eighth of the total.
        takeaway: Fix the decoded bits, and run all the others from all zeros to all ones.
      - id: lines-for-the-decoder
        title: Wiring the bank decoder
        skill: 3
        kind: chain
        variants:
          - {D: 64, W: 16, d: 16, w: 8}
          - {D: 256, W: 16, d: 32, w: 8}
          - {D: 32, W: 8, d: 4, w: 4}
        let:
          n: 10 + log2(D)
          m: 10 + log2(d)
        prompt: |
          A @{D}K × @{W} memory is built from @{d}K × @{w} chips, where K is 1024. Each address selects one @{W}-bit word, and $A_0$ is the least significant address line. Each bank of chips must hold one unbroken range of addresses. Which lines go to the decoder that selects the bank?
        choice:
          show: '$A_{@{it[1]}}$ to $A_{@{it[2]}}$'
          right: {value: '[n - 1, m]'}
          wrong:
            - value: '[n - 1, m - 1]'
              why: That gives each of the @{2 * D / d} chips its own select line. The two chips of a bank are selected together.
            - value: '[n, m + 1]'
              why: That numbers the lines from 1. With @{n} lines starting at $A_0$, the highest is $A_{@{n - 1}}$.
            - value: '[n - m - 1, 0]'
              why: Decoding the lowest lines would send consecutive addresses to different banks.
        verify: 2^answer[2] == d * 1024 and 2^(answer[1] - answer[2] + 1) * d == D
        steps:
          - title: Count the lines for the whole memory
            text: |
              It has $@{D} \times 1024 = 2^@{n}$ words, so its address runs from $A_{@{n - 1}}$ to $A_0$.
          - title: Count the lines that each chip uses
            text: |
              A chip has $@{d} \times 1024 = 2^@{m}$ words. To hold consecutive addresses, it takes the lowest @{m} lines, $A_{@{m - 1}}$ to $A_0$.
          - title: Decode what is left
            text: |
              Lines $A_{@{n - 1}}$ to $A_{@{m}}$ remain. These @{n - m} lines choose among @{D / d} banks, which agrees with $@{D}/@{d} = @{D / d}$.
        takeaway: The low address lines choose a word within a bank, and the high lines choose the bank.
      - id: find-an-alias
        title: One byte at two addresses
        skill: 4
        kind: chain
        variants:
          - {a: 33059, jump: 10240}
          - {a: 33460, jump: 6144}
          - {a: 32858, jump: 14336}
        prompt: |
          In a system with 16 address lines, a 2K × 8 RAM takes $A_{10}$ to $A_0$ as its own address. Its active-high chip select comes from this circuit. A program writes a byte to the hex address `@{hex(a, 4)}`. At which other address can it read that same stored byte?
        figures:
          - alt: A15 goes straight to an AND gate, and A14 reaches it through an inverter. The gate's output is CS.
            circuit: |
              label 0,0 A_{15}
              wire 0,0 1.25,0
              label 0,0.75 A_{14}
              NOT 0,0.75
              wire 1,0.75 1.25,0.75 1.25,0.5
              AND 1.25,0.25
              label 2.25,0.25 CS
        choice:
          show: '`@{hex(it, 4)}`'
          right: {value: a + jump}
          wrong:
            - value: a + 1024
              why: That selects the chip, but it changes $A_{10}$, so it reaches a different byte.
            - value: a + 16384
              why: The low bits match, but $A_{14}$ is 1, so the chip is not selected.
            - value: a - 32768 + jump
              why: The chip's 11 address bits match, but $A_{15}$ is 0, so it is not selected.
        verify: floor(answer / 16384) == 2 and bitAnd(answer, 2047) == bitAnd(a, 2047)
        steps:
          - title: Give each address line its job
            text: |
              The chip is selected when $A_{15}A_{14}$ is `10`, and the lowest 11 lines pick the byte. Lines $A_{13}$, $A_{12}$ and $A_{11}$ go nowhere.
          - title: Split the written address into those fields
            text: |
              The address `@{hex(a, 4)}` is `10 000 @{bin(mod(a, 2048), 11)}`. An alias may differ only in the middle field.
          - title: Find the address that keeps both outer fields
            text: |
              The address `@{hex(a + jump, 4)}` is `10 @{bin(jump / 2048, 3)} @{bin(mod(a, 2048), 11)}`. It is one of the $2^3 = 8$ addresses that reach this byte.
        takeaway: Addresses that differ only in undecoded lines reach the same storage.
      - id: unclaimed-addresses
        title: Room left in an address space
        skill: 4
        kind: chain
        variants:
          - {P: 'A_{15}A_{14}''', Q: 'A_{15}A_{13}', p: 2, q: 2, u: 3, code: a15 and not a14 or a15 and a13}
          - {P: 'A_{15}''', Q: 'A_{14}A_{13}', p: 1, q: 2, u: 3, code: not a15 or a14 and a13}
          - {P: 'A_{15}A_{14}', Q: 'A_{15}A_{13}''A_{12}', p: 2, q: 3, u: 4, code: a15 and a14 or a15 and not a13 and a12}
        let:
          X: 64 / 2^p
          Y: 64 / 2^q
          Z: 64 / 2^u
        prompt: |
          A processor's 16 address lines span 64 KiB. In a draft design, a ROM is selected whenever $@{P}$ is 1, and a RAM whenever $@{Q}$ is 1. A prime means NOT. How much of the address space selects **neither** chip?
        number:
          answer: 64 - X - Y + Z
          unit: KiB
          slips:
            - value: 64 - X - Y
              why: That assumes that the two ranges are separate. Some addresses select both chips, and they have been subtracted twice.
            - value: X + Y - Z
              why: That is the space that selects at least one chip.
        run:
          python: |
            from itertools import product
            print(sum(4 for a15, a14, a13, a12 in product((0, 1), repeat=4) if not (@{code})))
        steps:
          - title: Size the space that each chip claims
            text: |
              Each fixed line halves the space. The ROM claims $64/@{2^p} = @{X}$ KiB, and the RAM claims $64/@{2^q} = @{Y}$ KiB.
          - title: Check whether both can be selected
            text: |
              The two conditions do not disagree about any line. Together they fix @{u} lines, so $64/@{2^u} = @{Z}$ KiB selects both chips. That is a flaw in the draft, since both would drive the data lines.
          - title: Remove the claimed space once
            text: |
              The chips cover $@{X} + @{Y} - @{Z} = @{X + Y - Z}$ KiB between them.
              $$64 - @{X + Y - Z} = @{64 - X - Y + Z}\ \text{KiB}$$
        takeaway: Two chip selects overlap unless some address line must be 0 for one and 1 for the other.
  - id: programmable-logic
    title: Programmable Logic
    cards:
      - title: A memory is a truth table
        text: |
          Use a circuit's inputs as the address of a **read-only memory** (ROM), and store the wanted outputs in each word. Each data line is then one column of a truth table, so a ROM can produce any functions of its address bits.

          Suppose that four words hold `00`, `01`, `01` and `10`. Reading down the left bits gives 0, 0, 0, 1, the AND of the two address bits. The right bits give 0, 1, 1, 0, their XOR.
      - title: Only the products that you need
        text: |
          A **programmable logic array** (PLA) builds sums of products. Each row ANDs the inputs that are dotted on it, and each output column ORs the rows that are dotted on it. This one gives $F = AB + A'B'$, where a prime means NOT.

          Rows are scarce, but one row can feed several outputs. So a longer term that two outputs share can be a better choice than a shorter term for each.
        figures:
          - alt: The first row of a PLA has dots on A, B and F. The second has dots on not A, not B and F.
            diagram: |
              height 130
              line 0.5,2 6,2 gray
              line 0.5,1 6,1 gray
              line 1,0.5 1,2.5 blue thin
              line 2,0.5 2,2.5 blue thin
              line 3,0.5 3,2.5 blue thin
              line 4,0.5 4,2.5 blue thin
              line 5.5,0.5 5.5,2.5 orange thin
              text 1,2.85 "A"
              text 2,2.85 "A′"
              text 3,2.85 "B"
              text 4,2.85 "B′"
              text 5.5,2.85 "F"
              text 2.5,0.1 "AND" blue
              text 5.5,0.1 "OR" orange
              point 1,2
              point 3,2
              point 5.5,2
              point 2,1
              point 4,1
              point 5.5,1
      - title: Lookup tables
        text: |
          A **field-programmable gate array** (FPGA) builds logic from tiny memories called **lookup tables** (LUTs). A LUT with $k$ inputs stores $2^k$ bits, and gives any one function of those inputs, however complicated.

          Wider functions take several. A 7-input AND fits in two 4-input LUTs: one ANDs four inputs, and the other ANDs that result with the last three. A function with no such structure is split into cases. Each LUT handles one setting of the extra inputs, and multiplexers choose among their results.
    problems:
      - id: read-a-rom
        title: Four functions in one ROM
        skill: 5
        prompt: |
          A ROM has the address $ABC$ and the outputs $D_3D_2D_1D_0$, each written most significant bit first. Addresses 0 to 7 hold the hex digits `4`, `2`, `6`, `8`, `6`, `8`, `C` and `B`. Match each output to the condition under which it is 1.
        match:
          - left: $D_3$
            right: At least two inputs are 1
            why: It is 1 at the addresses `011`, `101`, `110` and `111`.
          - left: $D_2$
            right: The last input is 0
            why: It is 1 at the even addresses 0, 2, 4 and 6.
          - left: $D_1$
            right: An odd number of inputs are 1
            why: It is 1 at the addresses `001`, `010`, `100` and `111`.
          - left: $D_0$
            right: All three inputs are 1
            why: The only odd word is the one at address `111`.
        run:
          python: |
            ones = lambda k: bin(k).count("1")
            rules = [("At least two inputs are 1", lambda k: ones(k) > 1), ("The last input is 0", lambda k: k % 2 == 0), ("An odd number of inputs are 1", lambda k: ones(k) % 2), ("All three inputs are 1", lambda k: k == 7)]
            for bit in (3, 2, 1, 0):
                print(*[text for text, f in rules if all(int(w, 16) >> bit & 1 == f(k) for k, w in enumerate("426868CB"))])
        steps:
          - title: Write the contents as a truth table
            text: |
              Each hex digit gives the four output bits for one address.

              | $ABC$ | Word | $ABC$ | Word |
              |---|---|---|---|
              | `000` | `0100` | `100` | `0110` |
              | `001` | `0010` | `101` | `1000` |
              | `010` | `0110` | `110` | `1100` |
              | `011` | `1000` | `111` | `1011` |
          - title: Follow one bit position through all the words
            text: |
              The leftmost bit, $D_3$, is 1 at addresses 3, 5, 6 and 7. Next, $D_2$ is 1 at 0, 2, 4 and 6, and $D_1$ at 1, 2, 4 and 7. The last bit is 1 only at 7.
          - title: Describe each set of addresses
            text: |
              In that order, they are the addresses with two or more ones, those that end in 0, those with one or three ones, and `111` alone.
        takeaway: Each output of a ROM is one bit position read down all of its words.
      - id: read-a-pla
        title: Following the dots
        skill: 5
        variants:
          - {out: F, rows: top and bottom, use: [0, 2], key: AB' + BC', other: A'C + BC', dual: (A + B')(B + C')}
          - {out: G, rows: middle and bottom, use: [1, 2], key: A'C + BC', other: AB' + BC', dual: (A' + C)(B + C')}
        prompt: |
          In this PLA, a dot marks a connection and a prime means NOT. Which function appears at output $@{out}$?
        figures:
          - alt: In the AND plane, the top row has dots on A and not B, the middle row on not A and C, and the bottom row on B and not C. In the OR plane, F has dots on the top and bottom rows, and G on the middle and bottom rows.
            diagram: |
              line 0.5,3 9,3 gray
              line 0.5,2 9,2 gray
              line 0.5,1 9,1 gray
              line 1,0.5 1,3.5 blue thin
              line 2,0.5 2,3.5 blue thin
              line 3,0.5 3,3.5 blue thin
              line 4,0.5 4,3.5 blue thin
              line 5,0.5 5,3.5 blue thin
              line 6,0.5 6,3.5 blue thin
              line 7.5,0.5 7.5,3.5 orange thin
              line 8.5,0.5 8.5,3.5 orange thin
              text 1,3.9 "A"
              text 2,3.9 "A′"
              text 3,3.9 "B"
              text 4,3.9 "B′"
              text 5,3.9 "C"
              text 6,3.9 "C′"
              text 7.5,3.9 "F"
              text 8.5,3.9 "G"
              text 3.5,0.1 "AND" blue
              text 8,0.1 "OR" orange
              point 1,3
              point 4,3
              point 7.5,3
              point 2,2
              point 5,2
              point 8.5,2
              point 3,1
              point 6,1
              point 7.5,1
              point 8.5,1
        choice:
          right: $@{key}$
          wrong:
            - text: $@{other}$
              why: That follows the dots of the other output column.
            - text: $AB' + A'C + BC'$
              why: That includes all three rows. A row that crosses the column without a dot is not connected to it.
            - text: $@{dual}$
              why: That exchanges the two planes. Inputs are ANDed along a row, and the rows are then ORed.
        run:
          python: |
            heads = ["A", "A'", "B", "B'", "C", "C'"]
            dots = [(1, 4), (2, 5), (3, 6)]
            print("$" + " + ".join("".join(heads[x - 1] for x in dots[r]) for r in @{use}) + "$")
        steps:
          - title: Read each row as a product
            text: |
              A row ANDs the inputs that are dotted on it. From the top, the rows give $AB'$, $A'C$ and $BC'$.
          - title: See which rows reach the output
            text: |
              Column $@{out}$ has dots on the @{rows} rows. The bottom row serves both outputs.
          - title: OR those rows
            text: |
              The output is 1 when either of its rows is.
              $$@{out} = @{key}$$
        takeaway: Read a PLA across each row for its products, and then down each output column for their sum.
      - id: wide-parity
        title: Lookup tables for a parity check
        skill: 6
        variants:
          - {n: 32, k: 4}
          - {n: 36, k: 6}
          - {n: 24, k: 4}
        let:
          N: ceil((n - 1) / (k - 1))
        prompt: |
          An FPGA must form the XOR of @{n} input bits using only lookup tables, each with @{k} inputs and one output. What is the fewest lookup tables that can do it?
        number:
          answer: N
          slips:
            - value: n / k
              why: That takes in all the inputs, but it leaves @{n / k} partial results that must still be combined.
            - value: n - 1
              why: That uses a table for every two-input XOR. One table can XOR @{k} signals at once.
        run:
          python: |
            signals, tables = list(range(@{n})), 0
            while len(signals) > 1:
                signals = signals[@{k}:] + [signals[:@{k}]]
                tables += 1
            print(tables)
        steps:
          - title: See what one table achieves
            text: |
              An XOR can be grouped in any way. One table replaces up to @{k} signals with a single one, so it cuts their number by at most @{k - 1}.
          - title: See how much has to be achieved
            text: |
              The @{n} signals must become one, so their number must fall by @{n - 1}.
          - title: Divide, counting a partly used table as whole
            text: |
              Feeding results into later tables keeps all but the last one full.
              $$\left\lceil \frac{@{n - 1}}{@{k - 1}} \right\rceil = @{N}$$
        takeaway: A tree of lookup tables needs inputs for its own partial results as well as for the original signals.
      - id: share-a-row
        title: Two outputs in a small PLA
        skill: 5
        kind: chain
        prompt: |
          A PLA must produce both of these functions of $A$, $B$ and $C$, with $A$ the most significant. Its outputs cannot be inverted.
          $$\begin{aligned} F &= \Sigma m(1, 3, 7) \\ G &= \Sigma m(4, 6, 7) \end{aligned}$$
          What is the fewest product rows that it needs?
        choice:
          right: Three rows
          wrong:
            - text: Four rows
              why: That minimizes each function separately. One longer term can do the work of both $BC$ and $AB$.
            - text: Five rows
              why: That gives each different minterm a row. Minterms 1 and 3 can share one, and so can 4 and 6.
            - text: Two rows
              why: That allows one row for each output, but no single product covers exactly three minterms.
        run:
          python: |
            from itertools import combinations, product
            terms = [set(k for k in range(8) if all(c in ("-", b) for c, b in zip(p, format(k, "03b")))) for p in product("01-", repeat=3)]
            makes = lambda rows, f: set().union(*[t for t in rows if t <= f]) == f
            n = next(n for n in range(1, 6) if any(makes(r, set([1, 3, 7])) and makes(r, set([4, 6, 7])) for r in combinations(terms, n)))
            print(["One", "Two", "Three", "Four", "Five"][n - 1], "rows")
        steps:
          - title: Minimize each function by itself
            text: |
              With a prime for NOT, $F = A'C + BC$ and $G = AC' + AB$. These have no term in common, so they would take four rows.
          - title: Look for a minterm that both need
            text: |
              The terms $BC$ and $AB$ are each there only to cover minterm 7. The single row $ABC$ can do that for both.
              $$\begin{aligned} F &= A'C + ABC \\ G &= AC' + ABC \end{aligned}$$
          - title: Check that fewer cannot work
            text: |
              Each function needs at least two rows. With only two in all, both outputs would use both rows and be equal. So three is the fewest.
        takeaway: In a PLA, minimize the number of different products over all the outputs together.
      - id: any-wide-function
        title: Room for any wide function
        skill: 6
        kind: chain
        variants:
          - {n: 10, levels: 'Four multiplexers reduce the 16 results to 4, and one more picks among those.'}
          - {n: 8, levels: 'One such multiplexer picks among all 4 results.'}
          - {n: 9, levels: 'Two multiplexers reduce the 8 results to 2, and one more picks between those.'}
        let:
          L: 2^(n - 6)
          M: ceil((L - 1) / 3)
        prompt: |
          A design must be able to hold any function of @{n} inputs, using only 6-input lookup tables with one output each. The full truth table is stored in tables that all read the same six inputs. More tables, each programmed as a multiplexer, use the remaining inputs to choose among the results. What is the fewest tables, in all, for this design?
        number:
          answer: L + M
          slips:
            - value: L
              why: That stores the truth table, but nothing yet chooses among the @{L} outputs.
            - value: 2 * L - 1
              why: That uses 2-to-1 multiplexers. Six inputs are enough for four data lines and two select lines.
            - value: '2'
              why: Two tables can AND or XOR @{n} inputs, but their 128 bits cannot hold a truth table of @{2^n} rows.
        run:
          python: |
            ways = max(2 ** s for s in range(1, 4) if 2 ** s + s <= 6)
            total = level = len(range(0, 2 ** @{n}, 64))
            while level > 1:
                level = len(range(0, level, ways))
                total += level
            print(total)
        steps:
          - title: Store the truth table
            text: |
              It has $2^@{n} = @{2^n}$ rows, and one lookup table holds $2^6 = 64$ of them. That takes $@{2^n}/64 = @{L}$ tables.
          - title: Find the largest multiplexer that fits in a table
            text: |
              Data and select lines both use up inputs. A 4-to-1 multiplexer needs $4 + 2 = 6$, which fits exactly.
          - title: Narrow the results down to one
            text: |
              @{levels} The total is
              $$@{L} + @{M} = @{L + M}$$
        takeaway: For a function with no structure, each extra input roughly doubles the number of lookup tables.
