skills:
  - Trace registers through a short assembly sequence
  - Find the address that a load or store uses
  - Connect branches and loops with high-level code
  - Follow registers and the stack through a call
  - Decode a machine instruction from its fields
  - Work out the target of a PC-relative branch
lessons:
  - id: registers-and-memory
    title: Registers and Memory
    cards:
      - title: The destination comes first
        text: |
          RISC-V has 32 registers, `x0` to `x31`. Ours hold 32 bits. Register `x0` is always 0, and writes to it are discarded.

          | Instruction | Effect |
          |---|---|
          | `add x5, x6, x7` | `x5 = x6 + x7` |
          | `sub x5, x6, x7` | `x5 = x6 - x7` |
          | `addi x5, x6, 9` | `x5 = x6 + 9` |
          | `slli x5, x6, 4` | `x5 = x6 << 4` |
          | `lui x5, 3` | `x5 = 3 << 12` |

          A left shift by $n$ multiplies by $2^n$. The constant in `addi`, its **immediate**, is a signed 12-bit number, from −2048 to 2047.
      - title: Base plus offset
        text: |
          Only loads and stores reach memory. `lw x5, 8(x6)` loads the 4-byte word at address `x6 + 8` into `x5`, and `sw x5, 8(x6)` stores `x5` there. The offset is signed and counts **bytes**. The base register is not stepped.

          If `x6` holds 500, the address of `A[0]` in an array of words, that load reads address 508. It gets `A[2]`, since each element takes 4 bytes.
    problems:
      - id: trace-four-lines
        title: Four lines of arithmetic
        skill: 1
        variants:
          - {a: 7, b: 5}
          - {a: 9, b: 20}
          - {a: 6, b: 11}
        prompt: |
          What does `x5` hold after this RISC-V code runs?

          ```
          addi x5, x0, @{a}
          slli x6, x5, 3
          addi x5, x5, @{b}
          sub  x5, x6, x5
          ```
        number:
          answer: 7 * a - b
          slips:
            - value: 2 * a - b
              why: That multiplies by 3. A shift by 3 places multiplies by 8.
            - value: b - 7 * a
              why: That subtracts the wrong way. The last register is taken from the middle one.
            - value: 7 * a
              why: That subtracts the old `x5`, but the third line has changed it.
        run:
          python: |
            x5 = @{a}
            x6 = x5 << 3
            x5 += @{b}
            print(x6 - x5)
        steps:
          - title: Start from the register whose value is known
            text: |
              Register `x0` is always 0, so the first line puts @{a} in `x5`.
          - title: Follow the two lines that read it
            text: |
              The shift puts $@{a} \times 8 = @{8 * a}$ in `x6`. Then `x5` becomes $@{a} + @{b} = @{a + b}$, which does not affect `x6`.
          - title: Subtract with the current values
            text: |
              The last line computes `x6 - x5`, so `x5` ends as $@{8 * a} - @{a + b} = @{7 * a - b}$.
        takeaway: Each instruction reads the latest values and changes only its destination.
      - id: which-element
        title: The element that a store changes
        skill: 2
        variants:
          - {k: 9, o: 8}
          - {k: 20, o: 12}
          - {k: 25, o: 16}
        prompt: |
          Register `x10` holds the address of `A[0]`, in an array of 4-byte words, and `x11` holds @{k}. Which element does this code set to zero?

          ```
          slli x5, x11, 2
          add  x5, x10, x5
          sw   x0, -@{o}(x5)
          ```
        choice:
          show: '`A[@{it}]`'
          right: {value: k - o / 4}
          wrong:
            - value: k - o
              why: That counts the offset in elements. It counts bytes.
            - value: 4 * k - o
              why: That is the distance from the start in bytes, and each element takes 4.
            - value: k + o / 4
              why: That drops the offset's minus sign.
        verify: 1000 + 4 * answer == 1000 + leftShift(k, 2) - o
        steps:
          - title: Find where the base register points
            text: |
              The shift turns the index into $@{k} \times 4 = @{4 * k}$ bytes, so `x5` points to `A[@{k}]`.
          - title: Apply the store's offset
            text: |
              The address is $@{4 * k} - @{o} = @{4 * k - o}$ bytes past the start of the array.
          - title: Turn bytes back into an index
            text: |
              At 4 bytes each, that is element $@{4 * k - o}/4 = @{k - o / 4}$.
        takeaway: Addresses and offsets count bytes, while array indexes count elements.
      - id: order-an-update
        title: Updating one array element
        skill: 2
        prompt: |
          Register `x10` holds the address of an array `A` of 4-byte words, and `x11` holds `i`. Order the instructions to carry out `A[i] = A[i] + 1`.
        order:
          - text: '`slli x5, x11, 2`'
            why: The index must be scaled to bytes before it can be part of an address.
          - text: '`add x6, x10, x5`'
            why: It needs the byte offset in `x5`.
          - text: '`lw x7, 0(x6)`'
            why: It needs the element's address in `x6`.
          - text: '`addi x7, x7, 1`'
            why: Arithmetic works only on a value that is already in a register.
          - text: '`sw x7, 0(x6)`'
            why: Memory changes only when the increased value is stored.
        steps:
          - title: Build the element's address
            text: |
              It is the base plus 4 times `i`. So the shift makes `x5`, and the `add` uses it to make `x6`.
          - title: Bring the value to the arithmetic
            text: |
              RISC-V cannot add to memory directly. The `lw` copies the element to `x7`, where `addi` increases it.
          - title: Put the result back in memory
            text: |
              Register `x7` is only a copy, so `sw` writes it back to the same address.
        takeaway: Changing memory takes an address, a load, the arithmetic and a store.
      - id: follow-a-pointer
        title: Two loads in a row
        skill: 2
        kind: chain
        variants:
          - {p: 112, o: -4, a: 37, b: 52, c: 81}
          - {p: 108, o: 8, a: 64, b: 29, c: 45}
          - {p: 116, o: -4, a: 18, b: 73, c: 90}
        let:
          M: '[100, p, a, b, c]'
          r: M[(p + o - 96) / 4]
        prompt: |
          Register `x10` holds 100. All numbers are decimal. What does `x6` hold after this code runs?

          ```
          lw x5, 4(x10)
          lw x6, @{o}(x5)
          ```

          | Address | Word |
          |---|---|
          | 104 | @{p} |
          | 108 | @{a} |
          | 112 | @{b} |
          | 116 | @{c} |
        number:
          answer: r
          slips:
            - value: p + o
              why: That is the address of the second load. The register gets the word stored there.
            - value: M[(p - 96) / 4] + o
              why: That adds the offset to the loaded word. It is added to the address, before the load.
        run:
          python: |
            mem = {104: @{p}, 108: @{a}, 112: @{b}, 116: @{c}}
            print(mem[mem[100 + 4] + (@{o})])
        steps:
          - title: Carry out the first load
            text: |
              Its address is $100 + 4 = 104$, so `x5` gets @{p}.
          - title: Use that value as a base
            text: |
              The loaded word is itself a pointer. The second address is $@{p} @{signed(o)} = @{p + o}$.
          - title: Read the word at that address
            text: |
              Address @{p + o} holds @{r}, which goes into `x6`.
        takeaway: A load adds its offset to the address, and then returns what is stored there.
      - id: build-a-constant
        title: A 32-bit constant in two instructions
        skill: 1
        kind: chain
        variants:
          - {U: 74565, d: 16}
          - {U: 262690, d: 256}
          - {U: 131879, d: 1}
        prompt: |
          This code must leave `0x@{hex(U * 4096 + 4096 - d, 8)}` in `x5`. The `lui` puts `U` in the top 20 bits and clears the low 12. The `addi` sign-extends its 12-bit immediate `L`. Which values work?

          ```
          lui  x5, U
          addi x5, x5, L
          ```
        choice:
          show: '`U = 0x@{hex(it[1], 5)}`, `L = @{it[2]}`'
          right: {value: '[U + 1, -d]'}
          wrong:
            - value: '[U, -d]'
              why: The low bits come out right, but the negative immediate borrows 1 from the upper part.
            - value: '[U, 4096 - d]'
              why: The sum is right, but a signed 12-bit immediate cannot exceed 2047.
            - value: '[U - 1, -d]'
              why: That corrects in the wrong direction. The immediate already lowers the upper part by 1.
        verify: answer[1] * 4096 + mod(answer[2] + 2048, 4096) - 2048 == U * 4096 + 4096 - d
        steps:
          - title: Read the low 12 bits as the hardware will
            text: |
              They are `0x@{hex(4096 - d, 3)}`, whose top bit is 1. As a signed immediate, that is $@{4096 - d} - 4096 = @{-d}$.
          - title: See what that does to the upper bits
            text: |
              The `addi` contributes 4096 less than those bits would if unsigned. That is exactly one unit of `U`.
          - title: Compensate in advance
            text: |
              Load `0x@{hex(U + 1, 5)}000`, and subtracting @{d} lands on `0x@{hex(U * 4096 + 4096 - d, 8)}`.
        takeaway: When bit 11 of a constant is set, its upper immediate must be one larger.
  - id: branches-and-calls
    title: Branches and Calls
    cards:
      - title: Branches skip or repeat code
        text: |
          A branch compares two registers and jumps to a label if the test holds. Otherwise the next instruction runs. The tests are `beq` (equal), `bne` (not equal), `blt` (less than) and `bge` (greater or equal).

          An `if` usually branches **around** its body, so it uses the opposite test. A loop branches back to repeat. The forms `bltu` and `bgeu` compare the bits as unsigned numbers, so to them −1 looks like the largest value of all.
      - title: Who saves what
        text: |
          `jal f` calls `f`, putting the next instruction's address in `ra`. `ret` jumps to the address in `ra`. Arguments travel in `a0` to `a7`, and results come back in `a0` and `a1`.

          A called function may overwrite `ra`, the `a` registers and the temporaries `t0` to `t6`. It must restore `s0` to `s11` and the stack pointer `sp`. To save values, it lowers `sp`, stores them in that **frame**, and reverses this before returning. With `sp` at 800, a 16-byte frame fills addresses 784 to 799.
    problems:
      - id: branch-around
        title: The branch for each condition
        skill: 3
        prompt: |
          Signed variables `a` and `b` are in `x5` and `x6`, and `n` is in `x7`. Match each statement to the branch that completes its code.

          ```
                ___  x5, x6, skip
                addi x7, x7, 1
          skip:
          ```
        match:
          - left: '`if (a == b) n++;`'
            right: '`bne`'
            why: The increment is skipped when the two differ.
          - left: '`if (a != b) n++;`'
            right: '`beq`'
            why: The increment is skipped when the two are equal.
          - left: '`if (a < b) n++;`'
            right: '`bge`'
            why: The opposite of less than includes equality.
          - left: '`if (a >= b) n++;`'
            right: '`blt`'
            why: The condition fails only when `a` is the smaller.
        steps:
          - title: See what a taken branch does here
            text: |
              It jumps past the `addi`, so it must be taken exactly when the condition is false.
          - title: Negate the equality tests
            text: |
              The opposite of `==` is `bne`, and the opposite of `!=` is `beq`.
          - title: Negate the ordering tests
            text: |
              The opposite of `<` is `bge`, and the opposite of `>=` is `blt`.
        takeaway: A branch around the body of an if tests the opposite of its condition.
      - id: countdown-loop
        title: The total that a loop builds
        skill: 3
        variants:
          - {n: 14, d: 3, m: 5}
          - {n: 10, d: 2, m: 4}
          - {n: 19, d: 4, m: 7}
        prompt: |
          What does `x7` hold when this loop ends?

          ```
                addi x5, x0, @{n}
                addi x6, x0, @{m}
                addi x7, x0, 0
          loop: add  x7, x7, x5
                addi x5, x5, -@{d}
                bge  x5, x6, loop
          ```
        number:
          answer: 4 * n - 6 * d
          slips:
            - value: 3 * n - 3 * d
              why: That stops when `x5` reaches @{m}, but `bge` is also taken on equality.
            - value: 5 * n - 10 * d
              why: That adds @{m - d} too. The test fails before that value can be added.
        run:
          python: print(sum(range(@{n}, @{m} - 1, -@{d})))
        steps:
          - title: Read the loop as high-level code
            text: |
              The test is at the bottom, as in a do-while loop. It adds `x5` to the total, lowers it by @{d}, and repeats while `x5 >= @{m}`.
          - title: Record the registers at each test
            text: |
              The add always uses `x5` from before the decrease.

              | `x7` | `x5` | Taken? |
              |---|---|---|
              | @{n} | @{n - d} | Yes |
              | @{2 * n - d} | @{n - 2 * d} | Yes |
              | @{3 * n - 3 * d} | @{m} | Yes |
              | @{4 * n - 6 * d} | @{m - d} | No |
          - title: Check the boundary
            text: |
              At the third test the registers are equal, so a fourth pass runs and brings the total to @{4 * n - 6 * d}.
        takeaway: Trace a loop's last two tests with care, since equality decides whether there is one more pass.
      - id: lost-return-address
        title: A function that calls another
        skill: 4
        prompt: |
          The main program calls `f` with `jal f`. What happens?

          ```
          f: jal  g
             addi a0, a0, 1
             ret
          g: slli a0, a0, 1
             ret
          ```
        choice:
          right: The `addi` and the `ret` after it repeat forever
          wrong:
            - text: It returns to the main program with `2 * a0 + 1`
              why: That needs the hardware to remember both return addresses, but there is only one `ra`.
            - text: The `ret` in `g` goes straight to the main program
              why: The call to `g` puts a new address in `ra`, so `g` returns into `f`.
            - text: It calls `g` again and again until the stack is full
              why: The return address is the instruction after the call, and nothing here uses the stack.
        run:
          python: |
            code = ["jal", "addi", "ret", "slli", "ret"]
            pc, ra, seen = 0, -1, []
            while pc >= 0 and len(seen) < 100:
                seen.append(pc)
                if code[pc] == "jal": ra, pc = pc + 1, 3
                elif code[pc] == "ret": pc = ra
                else: pc += 1
            for at in sorted(set(seen[50:])): print(code[at])
        steps:
          - title: Track the return address register
            text: |
              On entry, `ra` points into the main program. Then `jal g` overwrites it with the address of the `addi`.
          - title: Follow both returns
            text: |
              Function `g` correctly returns to the `addi`. But `ra` still points there, so the `ret` in `f` jumps back to the `addi` as well, every time.
          - title: Name the missing step
            text: |
              Function `f` should store `ra` on the stack before its call, and load it again before returning.
        takeaway: A function that makes a call must save its own return address first.
      - id: unsigned-bounds-check
        title: One unsigned comparison
        skill: 3
        kind: chain
        variants:
          - {n: 10}
          - {n: 64}
          - {n: 200}
        prompt: |
          Register `x5` holds a **signed** integer `i`. The instruction `bgeu` compares its registers as unsigned numbers. For exactly which values does the last `addi` run?

          ```
                addi x6, x0, @{n}
                bgeu x5, x6, skip
                addi x7, x7, 1
          skip:
          ```
        choice:
          right: {value: '[0, n - 1]', text: '`i >= 0 && i < @{n}`'}
          wrong:
            - value: '[-300, n - 1]'
              text: '`i < @{n}`'
              why: That would suit `bge`. Read as unsigned, a negative `i` is huge, so it takes the branch.
            - value: '[0, n]'
              text: '`i >= 0 && i <= @{n}`'
              why: The branch is also taken on equality, so @{n} itself is skipped.
            - value: '[n, 300]'
              text: '`i < 0 || i >= @{n}`'
              why: Those are the values that take the branch, and so skip the instruction.
        verify: ran = filter(-300:300, g(k) = mod(k, 2^32) < n); answer[1] == min(ran) and answer[2] == max(ran)
        steps:
          - title: Try the values that are not negative
            text: |
              They read the same either way. Those from 0 to @{n - 1} fall through, and @{n} or more take the branch.
          - title: Read a negative value as unsigned
            text: |
              Its top bit is 1, so it counts as at least $2^{31}$. That is far above @{n}, and the branch is taken.
          - title: Collect the values that fall through
            text: |
              Only 0 to @{n - 1} remain, which are the valid indexes of an array of @{n} elements.
        takeaway: One unsigned comparison checks both ends of an array's bounds.
      - id: recursive-frames
        title: The deepest saved return address
        skill: 4
        kind: chain
        variants:
          - {S: 2000, n: 3}
          - {S: 4096, n: 5}
          - {S: 1600, n: 4}
        prompt: |
          Function `f` is called with @{n} in `a0` and decimal @{S} in `sp`. What is the lowest address that its `sw` uses?

          ```
          f:    addi sp, sp, -16
                sw   ra, 12(sp)
                beq  a0, x0, done
                addi a0, a0, -1
                jal  f
          done: lw   ra, 12(sp)
                addi sp, sp, 16
                ret
          ```
        number:
          answer: S - 16 * (n + 1) + 12
          slips:
            - value: S - 16 * n + 12
              why: That misses the call with 0, which makes its frame before it tests `a0`.
            - value: S - 16 * (n + 1)
              why: That is the lowest value of `sp`. The store is 12 bytes above it.
            - value: S - 4
              why: That is the first call's slot. Each nested call makes a new frame below it.
        run:
          python: |
            def f(a0, sp):
                sp -= 16
                return [sp + 12] + (f(a0 - 1, sp) if a0 else [])
            print(min(f(@{n}, @{S})))
        steps:
          - title: Count the calls that are open at once
            text: |
              The argument runs from @{n} down to 0 before any call returns. That makes @{n + 1} calls, each with a frame.
          - title: Find the stack pointer in the deepest one
            text: |
              The stack grows downward, by 16 bytes for each frame.
              $$@{S} - @{n + 1} \times 16 = @{S - 16 * (n + 1)}$$
          - title: Add the store's offset
            text: |
              That call saves `ra` at $@{S - 16 * (n + 1)} + 12 = @{S - 16 * (n + 1) + 12}$.
        takeaway: Every unfinished call keeps its own frame, including the one that ends the recursion.
  - id: machine-code
    title: Machine Code
    cards:
      - title: An instruction is a row of fields
        text: |
          Each instruction here is 32 bits. The **opcode** and `funct` fields name the operation, `rd` is the destination, and `rs1` and `rs2` are the sources. Assembly writes them as `add rd, rs1, rs2`.

          | Bits | R-type field |
          |---|---|
          | 31–25 | `funct7` |
          | 24–20 | `rs2` |
          | 19–15 | `rs1` |
          | 14–12 | `funct3` |
          | 11–7 | `rd` |
          | 6–0 | `opcode` |

          For `addi` and `lw`, bits 31–20 are instead a two's complement immediate, so `0xFFE` means −2. A store has no `rd`, and splits its immediate between bits 31–25 and 11–7.
      - title: Branches count from themselves
        text: |
          The **program counter** (PC) holds the address of the current instruction. A RISC-V branch gives its target as a signed offset in bytes from the branch's **own** address.
          $$\text{target} = \text{PC} + \text{offset}$$
          Instructions take 4 bytes, so a branch at 400 that goes back three instructions has an offset of −12 and a target of 388. Offsets are always even, so the instruction stores **half** of the offset, in 12 bits.
    problems:
      - id: decode-registers
        title: From fields to assembly
        skill: 5
        variants:
          - {d: 9, a: 20, b: 6}
          - {d: 18, a: 5, b: 11}
          - {d: 7, a: 12, b: 28}
        prompt: |
          In this R-type instruction, `funct7` is `0000000` for `add` and `0100000` for `sub`. Which instruction is it?

          | Field | Bits |
          |---|---|
          | `funct7` | `0100000` |
          | `rs2` | `@{bin(b, 5)}` |
          | `rs1` | `@{bin(a, 5)}` |
          | `funct3` | `000` |
          | `rd` | `@{bin(d, 5)}` |
          | `opcode` | `0110011` |
        choice:
          show: '`@{it[4] == 32 ? "sub" : "add"} x@{it[1]}, x@{it[2]}, x@{it[3]}`'
          right: {value: '[d, a, b, 32]'}
          wrong:
            - value: '[b, a, d, 32]'
              why: That lists the registers in the order of their fields. Assembly puts the destination first.
            - value: '[d, b, a, 32]'
              why: That swaps the sources, which would negate the result.
            - value: '[d, a, b, 0]'
              why: The opcode is shared by both operations, and `funct7` is not all zeros here.
        verify: answer[4] * 2^25 + answer[3] * 2^20 + answer[2] * 2^15 + answer[1] * 2^7 == 2^30 + b * 2^20 + a * 2^15 + d * 2^7
        steps:
          - title: Identify the operation
            text: |
              The two candidates differ only in `funct7`, and `0100000` means `sub`.
          - title: Convert the register fields
            text: |
              In decimal, `rd` is @{d}, `rs1` is @{a} and `rs2` is @{b}.
          - title: Put them in assembly order
            text: |
              That order is `rd`, `rs1`, `rs2`, which gives `sub x@{d}, x@{a}, x@{b}`.
        takeaway: Read from its top bit down, an R-type word lists its registers in the reverse of their assembly order.
      - id: offset-to-a-label
        title: The offset of a loop's branch
        skill: 6
        variants:
          - {n: 5}
          - {n: 9}
          - {n: 14}
        prompt: |
          A RISC-V loop has @{n} instructions of 4 bytes each. The last of them is a branch back to the first. What is that branch's signed offset, in bytes?
        number:
          answer: -4 * (n - 1)
          unit: bytes
          slips:
            - value: -4 * n
              why: That counts from the instruction after the branch. RISC-V counts from the branch itself.
            - value: 1 - n
              why: That counts instructions, each of which is 4 bytes.
            - value: 4 * (n - 1)
              why: A positive offset would jump forward, out of the loop.
        verify: iterate(g(x) = x + 4, 1000, n - 1) + answer == 1000
        steps:
          - title: Give the loop some addresses
            text: |
              The offset is relative, so any start will do. Put the first instruction at address 0.
          - title: Locate the branch
            text: |
              It has @{n - 1} instructions before it, so it is at $@{n - 1} \times 4 = @{4 * (n - 1)}$.
          - title: Subtract its address from the target
            text: |
              The offset is $0 - @{4 * (n - 1)} = @{-4 * (n - 1)}$ bytes.
        takeaway: A RISC-V branch offset is the target's address minus the branch's own.
      - id: execute-a-word
        title: Running one machine word
        skill: 5
        kind: chain
        variants:
          - {m: 20, r: 6}
          - {m: 7, r: 7}
          - {m: 35, r: 6}
        let:
          W: (4096 - m) * 2^20 + r * 2^15 + 5 * 128 + 19
          v: 'r == 6 ? 100 : 300'
        prompt: |
          The word `0x@{hex(W, 8)}` is an `addi`. Bits 31–20 are its signed immediate, and bits 19–15 name its source register. Registers `x3`, `x6` and `x7` hold 50, 100 and 300. What decimal result does it compute?
        number:
          answer: v - m
          slips:
            - value: v + 4096 - m
              why: That reads the immediate as unsigned. Its top bit is 1, so it is negative.
            - value: 50 - m
              why: That takes the fourth hex digit as the register. The field includes one more bit.
        run:
          python: |
            bits = format(-@{m} & 0xFFF, "012b") + format(@{r}, "05b") + "000001010010011"
            word = int.from_bytes(int(bits, 2).to_bytes(4, "big"), "big", signed=True)
            print({3: 50, 6: 100, 7: 300}[word >> 15 & 31] + (word >> 20))
        steps:
          - title: Read the immediate
            text: |
              It is the first three hex digits, `@{hex(4096 - m, 3)}`. The top bit is set, so its value is $@{4096 - m} - 4096 = @{-m}$.
          - title: Read the source register
            text: |
              The next two hex digits are `@{bin(8 * r, 8)}` in binary. Their first five bits, `@{bin(r, 5)}`, name `x@{r}`.
          - title: Carry out the addition
            text: |
              That register holds @{v}, so the result is $@{v} - @{m} = @{v - m}$.
        takeaway: Five-bit fields do not line up with hex digits, so expand them to binary first.
      - id: split-store-offset
        title: The offset inside a store
        skill: 5
        variants:
          - {h: 2, l: 12}
          - {h: 3, l: 20}
          - {h: 5, l: 8}
        let:
          W: h * 2^25 + 9 * 2^20 + 10 * 2^15 + 2 * 2^12 + l * 128 + 35
        prompt: |
          The word `0x@{hex(W, 8)}` is a `sw`. Bits 31–25 hold the upper 7 bits of its offset, and bits 11–7 hold the lower 5. What is the offset, in decimal?
        number:
          answer: 32 * h + l
          unit: bytes
          slips:
            - value: 32 * h + 9
              why: That reads bits 31–20, as for a load. In a store, bits 24–20 name a register.
            - value: h + l
              why: That adds the two pieces. The upper one sits 5 places to the left, so it counts 32 times.
        verify: rightArithShift(answer, 5) == h and bitAnd(answer, 31) == l
        steps:
          - title: Extract the upper piece
            text: |
              The first two hex digits are bits 31–24, or `@{bin(2 * h, 8)}`. Their first seven bits are `@{bin(h, 7)}`, which is @{h}.
          - title: Extract the lower piece
            text: |
              The last three hex digits are bits 11–0, or `@{bin(l * 128 + 35, 12)}`. Their first five bits are `@{bin(l, 5)}`, which is @{l}.
          - title: Join them
            text: |
              The upper piece goes five places to the left. Its top bit is 0, so the offset is positive.
              $$@{h} \times 32 + @{l} = @{32 * h + l}$$
        takeaway: A store splits its immediate so that the source registers can stay in their usual places.
      - id: branch-target
        title: Where an encoded branch lands
        skill: 6
        kind: chain
        variants:
          - {P: 16448, m: 14}
          - {P: 33040, m: 22}
          - {P: 20520, m: 30}
        prompt: |
          A taken RISC-V branch is at address `0x@{hex(P, 4)}`. Its 12 stored offset bits, put in order, are `@{bin(-m, 12)}`. They give a two's complement count of 2-byte units. What is the target address?
        choice:
          show: '`0x@{hex(it, 4)}`'
          right: {value: P - 2 * m}
          wrong:
            - value: P - m
              why: That treats the stored number as bytes. It must be doubled.
            - value: P + 4 - 2 * m
              why: That adds the offset to the next instruction's address, and not to the branch's own.
            - value: P + 2 * (4096 - m)
              why: That reads the bits as unsigned, although the leading 1 makes them negative.
        verify: answer < P and mod((answer - P) / 2, 4096) == 4096 - m
        steps:
          - title: Read the stored bits as a signed number
            text: |
              The leading bit is 1, so the value is $@{4096 - m} - 4096 = @{-m}$.
          - title: Convert it to bytes
            text: |
              Each unit is 2 bytes, so the branch goes back @{2 * m} bytes, which is `0x@{hex(2 * m, 2)}`.
          - title: Apply it to the branch's address
            text: |
              In hex, `0x@{hex(P, 4)} - 0x@{hex(2 * m, 2)}` is `0x@{hex(P - 2 * m, 4)}`, or @{m / 2} instructions earlier.
        takeaway: Sign-extend a branch's stored offset, double it, and add it to the PC.
