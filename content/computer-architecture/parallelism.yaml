skills:
  - Schedule instructions on a dual-issue processor
  - Remove false dependences by renaming registers
  - Find the speedup from SIMD lanes and GPU warps
  - Place a kernel on the roofline model
  - Trace cache line states through a snooping protocol
  - Diagnose false sharing from addresses
lessons:
  - id: several-at-once
    title: Several Instructions at Once
    cards:
      - title: Two slots in each cycle
        text: |
          A **dual-issue** processor can start two instructions in one cycle, so at best it reaches 2 **instructions per cycle** (IPC). An instruction cannot start together with one whose result it needs. The slots may also be specialized, with one for loads and stores and one for everything else.

          So a schedule has two lower limits: the longest chain of dependent instructions, and the work for the busiest slot. With specialized slots, three loads and one add need at least 3 cycles.
      - title: True and false dependences
        text: |
          In a **read after write** (RAW), a value flows from one instruction to a later one. In a **write after read** (WAR) or a **write after write** (WAW), the later one merely reuses a register's name.

          **Renaming** removes those two false kinds. For each instruction in order, look up the current names of its sources, and **then** give its destination a fresh physical register. If `x1` is held in `p8`, then `addi x1, x1, 4` might become `addi p9, p8, 4`. Later readers of `x1` use `p9`.
    problems:
      - id: name-the-dependence
        title: How four lines depend on each other
        skill: 2
        prompt: |
          Match each pair of lines to the direct dependence between them.

          ```
          1: add x5, x6, x7
          2: sub x8, x5, x9
          3: add x5, x10, x11
          4: sub x12, x6, x13
          ```
        match:
          - left: Lines 1 and 2
            right: Read after write
            why: Line 2 needs the value that line 1 puts in `x5`.
          - left: Lines 2 and 3
            right: Write after read
            why: Line 3 must not replace `x5` before line 2 has read it.
          - left: Lines 1 and 3
            right: Write after write
            why: Both write `x5`, and the value from line 3 must be the one that lasts.
          - left: Lines 1 and 4
            right: No dependence
            why: Both only read `x6`, which they can do in either order.
        run:
          python: |
            code = {1: (5, {6, 7}), 2: (8, {5, 9}), 3: (5, {10, 11}), 4: (12, {6, 13})}
            for a, b in [(1, 2), (2, 3), (1, 3), (1, 4)]:
                (w, r), (W, R) = code[a], code[b]
                print("Read after write" if w in R else "Write after read" if W in r else "Write after write" if w == W else "No dependence")
        steps:
          - title: Find the registers that appear more than once
            text: |
              They are `x5` and `x6`. Nothing writes `x6`, so it puts no order on lines 1 and 4.
          - title: Label each use of the other register
            text: |
              The destination comes first, so `x5` is written in line 1, read in line 2 and written in line 3.
          - title: Name each pair from its later access
            text: |
              Line 2 reads after the write in line 1. Line 3 writes after the read in line 2, and after the write in line 1.
        takeaway: Sharing a register makes a dependence only if at least one of the two instructions writes it.
      - id: rename-a-sequence
        title: The last line after renaming
        skill: 2
        variants:
          - {a: 11, b: 14, n: 20}
          - {a: 8, b: 3, n: 33}
          - {a: 17, b: 25, n: 40}
        prompt: |
          At first, `x5` is held in physical register `p@{a}` and `x6` in `p@{b}`. Each destination gets the next free register, counting up from `p@{n}`. What does the last line become?

          ```
          add x5, x5, x6
          sub x6, x5, x6
          add x5, x5, x6
          ```
        choice:
          show: '`add p@{it[1]}, p@{it[2]}, p@{it[3]}`'
          right: {value: '[n + 2, n, n + 1]'}
          wrong:
            - value: '[n + 2, n + 2, n + 1]'
              why: That renames the destination before looking up the sources, so the line reads its own result.
            - value: '[n, n, n + 1]'
              why: That reuses the register from the first line. Every write needs a fresh one.
            - value: '[n + 2, a, b]'
              why: That reads the starting values, although both registers have been rewritten.
        verify: 'M = iterate(g(y, k) = k == 2 ? [y[1], y[3], y[3] + 1] : [y[3], y[2], y[3] + 1], [a, b, n], 2); answer == [M[3], M[1], M[2]]'
        steps:
          - title: Rename the first line, sources before destination
            text: |
              It becomes `add p@{n}, p@{a}, p@{b}`, and `x5` now means `p@{n}`.
          - title: Carry the new name forward
            text: |
              The second becomes `sub p@{n + 1}, p@{n}, p@{b}`, and `x6` now means `p@{n + 1}`.
          - title: Use the latest names in the last line
            text: |
              It reads those two and takes another fresh register: `add p@{n + 2}, p@{n}, p@{n + 1}`.
        takeaway: Sources take the latest names, and each destination takes a new one.
      - id: busiest-slot
        title: The best that two slots can do
        skill: 1
        variants:
          - {l: 4, s: 2, a: 9}
          - {l: 8, s: 4, a: 4}
          - {l: 3, s: 1, a: 11}
        let:
          N: l + s + a + 1
          C: max(l + s, a + 1)
        prompt: |
          In each cycle, a processor can issue one load or store, together with one arithmetic or branch instruction. A loop body has @{l} loads, @{plural(s, "store")}, @{a} arithmetic instructions and 1 branch. If dependences never get in the way, what is the highest possible IPC?
        number:
          answer: N / C
          decimals: 2
          slips:
            - value: '2'
              why: That fills both slots in every cycle, which needs equal numbers of the two kinds.
            - value: C / N
              why: That is cycles per instruction, the reciprocal of the IPC.
        verify: near(answer, 1 + min(l + s, a + 1) / max(l + s, a + 1))
        steps:
          - title: Sort the instructions by slot
            text: |
              The memory slot must issue $@{l} + @{s} = @{l + s}$, and the other slot $@{a} + 1 = @{a + 1}$.
          - title: Let the busier slot set the length
            text: |
              Neither can take the other's work, so a pass needs at least @{C} cycles.
          - title: Divide instructions by cycles
            text: |
              All @{N} instructions issue in that time, so the IPC is $@{N}/@{C} \approx @{fix(N / C, 2)}$.
        takeaway: Specialized slots reach their peak only when the instruction mix matches them.
      - id: in-order-pairs
        title: Pairing instructions in order
        skill: 1
        kind: chain
        variants:
          - {L: 2, r: 6}
          - {L: 3, r: 6}
          - {L: 2, r: 11}
        let:
          c3: 'r == 6 ? L + 2 : L + 1'
        prompt: |
          A processor issues up to two instructions per cycle, of any kind, but never ahead of an earlier one. An ALU result can be used 1 cycle after its instruction issues, and a loaded value @{L} cycles after. The first line issues in cycle 1. In which cycle does the last line issue?

          ```
          lw   x5, 0(x10)
          add  x6, x5, x12
          lw   x7, 0(x@{r})
          addi x10, x10, 4
          add  x8, x7, x6
          ```
        number:
          answer: c3 + L
          slips:
            - value: '3'
              why: That issues two instructions in every cycle, without waiting for any values.
            - value: 'r == 6 ? 4 : 2 * L + 2'
              why: '@{r == 6 ? "That lets a loaded value be used after one cycle, like an ALU result." : "That holds the second load back a cycle, but it can issue beside the first add."}'
        run:
          python: |
            ready, when, t = {}, [], 1
            for d, src, wait in [(5, [10], @{L}), (6, [5, 12], 1), (7, [@{r}], @{L}), (10, [10], 1), (8, [7, 6], 1)]:
                while when.count(t) == 2 or any(ready.get(s, 0) > t for s in src): t += 1
                when.append(t)
                ready[d] = t + wait
            print(t)
        steps:
          - title: Wait for the first load
            text: |
              The first `add` needs `x5`, so it issues in cycle $1 + @{L} = @{L + 1}$. Nothing behind it may go sooner.
          - title: See whether the second load can join it
            text: |
              @{r == 6 ? "Its address is the result of that add, so it cannot." : "It does not need the sum, so it can."} It issues in cycle @{c3}, and the `addi` in cycle @{L + 2}.
          - title: Wait for the second load
            text: |
              The last line needs `x7`, so it issues in cycle $@{c3} + @{L} = @{c3 + L}$.
        takeaway: A second issue slot helps only when the next instruction's operands are ready.
      - id: cycles-after-renaming
        title: What renaming sets free
        skill: 2
        kind: chain
        variants:
          - {L: 3, M: 4}
          - {L: 4, M: 5}
          - {L: 2, M: 3}
        prompt: |
          A processor renames registers, and starts any number of instructions as soon as their operands are ready. A load takes @{L} cycles, a multiply @{M} and an add 1. With `x10` ready at the start, how many cycles does this code take to execute?

          ```
          lw  x5, 0(x10)
          mul x6, x5, x5
          lw  x5, 4(x10)
          add x7, x5, x5
          add x5, x6, x7
          ```
        number:
          answer: L + M + 1
          unit: cycles
          slips:
            - value: 2 * L + M + 2
              why: That runs the lines one after another. The second load only reuses the name `x5`, so it need not wait.
            - value: L + 2
              why: That follows the shorter chain. The last line must also wait for the multiply.
        run:
          python: |
            ready = {10: 0}
            for d, src, t in [(5, [10], @{L}), (6, [5], @{M}), (5, [10], @{L}), (7, [5], 1), (5, [6, 7], 1)]:
                ready[d] = max(ready[s] for s in src) + t
            print(max(ready.values()))
        steps:
          - title: Keep only the true dependences
            text: |
              Each write to `x5` gets its own register. That leaves two separate chains, a load feeding the multiply and a load feeding an add.
          - title: Run both chains at once
            text: |
              Register `x6` is ready after $@{L} + @{M} = @{L + M}$ cycles, and `x7` after $@{L} + 1 = @{L + 1}$.
          - title: Join them
            text: |
              The last add waits for the later of the two, and ends after $@{L + M} + 1 = @{L + M + 1}$ cycles.
        takeaway: With renaming and enough units, the longest chain of true dependences sets the time.
  - id: lanes-and-rooflines
    title: Lanes and Rooflines
    cards:
      - title: One instruction, many elements
        text: |
          A **SIMD** instruction applies one operation to several elements packed in a wide register, each in its own **lane**. A 128-bit register holds eight 16-bit elements, so it can do the work of 8 ordinary, or **scalar**, instructions. Code that stays scalar gains nothing.

          A GPU runs threads in groups called **warps**, which share one instruction stream. If the threads of a warp disagree at a branch, the warp runs both paths in turn, with some threads idle in each.
      - title: Two ceilings on speed
        text: |
          A kernel's **arithmetic intensity** is its floating-point operations (FLOPs) per byte moved to or from memory. Its speed can exceed neither the processor's peak nor the bandwidth times that intensity.

          This **roofline** has a peak of 40 billion FLOPs a second (GFLOP/s) and a bandwidth of 10 GB/s. The limits meet at the **ridge**, $40/10 = 4$ FLOPs per byte. Kernels to its left are **memory-bound**, and those to its right are **compute-bound**.
        figures:
          - alt: The speed limit rises in a straight line to 40 GFLOP/s at 4 FLOPs per byte, and is flat after that.
            plot: |
              x 0..10 "FLOPs per byte" step=2
              y 0..50 "GFLOP/s" step=10
              axes height=120
              line 0,0 4,40 10,40
              point 4,40 "Ridge" below-right
    problems:
      - id: lanes-and-leftovers
        title: A vector loop with elements left over
        skill: 3
        variants:
          - {W: 256, b: 32, n: 45}
          - {W: 512, b: 32, n: 100}
          - {W: 256, b: 64, n: 35}
        let:
          k: W / b
          T: floor(n / k) + mod(n, k)
        prompt: |
          A scalar loop handles @{n} elements of @{b} bits, one per pass. A new version uses full @{W}-bit SIMD registers for as many elements as it can, and scalar passes for the rest. Every pass takes the same time. What is the speedup?
        number:
          answer: n / T
          decimals: 2
          slips:
            - value: k
              why: That would need the elements to fill a whole number of registers.
            - value: n / ceil(n / k)
              why: That does all the leftovers in one pass, but here each takes its own.
        run:
          python: |
            left, passes = @{n}, 0
            while left:
                left -= @{W} // @{b} if left * @{b} >= @{W} else 1
                passes += 1
            print(@{n} / passes)
        steps:
          - title: Count the lanes
            text: |
              A register holds $@{W}/@{b} = @{k}$ elements.
          - title: Split the elements into full groups and leftovers
            text: |
              Since $@{n} = @{floor(n / k)} \times @{k} + @{mod(n, k)}$, there are @{floor(n / k)} SIMD passes and @{mod(n, k)} scalar ones.
          - title: Compare the numbers of passes
            text: |
              They fall from @{n} to @{T}, a speedup of $@{n}/@{T} \approx @{fix(n / T, 2)}$.
        takeaway: On a short array, a few scalar leftovers can cost much of the gain from SIMD.
      - id: read-the-roofline
        title: A loop on the roofline
        skill: 4
        kind: chain
        variants:
          - {P: 120, r: 2, s: 4}
          - {P: 160, r: 4, s: 8}
          - {P: 200, r: 1, s: 4}
        let:
          B: P / r
        prompt: |
          The graph is a machine's roofline. The loop below uses @{s}-byte floats. Each pass reads `x[i]` and `y[i]` from memory and writes `y[i]` back, while `a` stays in a register. What is its greatest possible speed?

          ```c
          for (i = 0; i < n; i++)
            y[i] = a * x[i] + y[i];
          ```
        figures:
          - alt: The limit rises in a straight line from the origin to @{P} GFLOP/s at an intensity of @{r}, and is flat after that.
            plot: |
              x 0..6 "FLOPs per byte" step=1
              y 0..240 "GFLOP/s" step=40
              axes height=150
              line 0,0 @{r},@{P} 6,@{P}
              point @{r},@{P}
        number:
          answer: B * 2 / (3 * s)
          decimals: 1
          unit: GFLOP/s
          slips:
            - value: P
              why: That is the compute peak, but memory cannot feed this loop fast enough.
            - value: B / s
              why: That counts only the two reads. The write uses bandwidth too.
            - value: B / (3 * s)
              why: That counts one operation per pass, but there is a multiply and an add.
        verify: near(2 / answer, max(2 / P, 3 * s * r / P))
        steps:
          - title: Find the loop's arithmetic intensity
            text: |
              A pass does 2 FLOPs and moves three values, or @{3 * s} bytes. An intensity of $2/@{3 * s}$ is far left of the ridge, so the loop is memory-bound.
          - title: Read the bandwidth from the slope
            text: |
              The line climbs to @{P} at an intensity of @{r}, so the bandwidth is $@{P}/@{r} = @{B}$ GB/s.
          - title: Find the work that this bandwidth can feed
            text: |
              In GFLOP/s, it is
              $$@{B} \times \frac{2}{@{3 * s}} \approx @{fix(B * 2 / (3 * s), 1)}$$
        takeaway: Left of the ridge, speed is bandwidth times intensity, whatever the compute peak.
      - id: rank-machines
        title: Four machines for one kernel
        skill: 4
        prompt: |
          A kernel does 3 FLOPs per byte of memory traffic. Order the machines by their roofline limit on it, slowest first.

          | Machine | Peak GFLOP/s | GB/s |
          |---|---|---|
          | P | 900 | 50 |
          | Q | 120 | 200 |
          | R | 400 | 90 |
          | S | 210 | 100 |
        order:
          - text: Machine Q
            why: It has the most bandwidth, but its arithmetic stops at 120 GFLOP/s.
          - text: Machine P
            why: It has the highest peak, but its memory can feed only 150 GFLOP/s.
          - text: Machine S
            why: It is compute-bound, at 210 GFLOP/s.
          - text: Machine R
            why: It is memory-bound, but at 270 GFLOP/s.
        verify: t(p, b) = max(3 / p, 1 / b); t(120, 200) > t(900, 50) and t(900, 50) > t(210, 100) and t(210, 100) > t(400, 90)
        steps:
          - title: Find what each memory can feed
            text: |
              At 3 FLOPs per byte, P, Q, R and S can be fed at 150, 600, 270 and 300 GFLOP/s.
          - title: Cap each at its peak
            text: |
              Q is held to 120 and S to 210, so they are compute-bound. P and R stay at their memory limits.
          - title: Sort the lower limits
            text: |
              The speeds 120, 150, 210 and 270 belong to Q, P, S and R.
        takeaway: The same kernel can be memory-bound on one machine and compute-bound on another.
      - id: crossing-the-ridge
        title: The gain from less memory traffic
        skill: 4
        kind: chain
        variants:
          - {P: 300, B: 50, I: 2, k: 8}
          - {P: 400, B: 80, I: 0.5, k: 4}
          - {P: 600, B: 120, I: 1, k: 16}
        let:
          N: min(P, B * I * k)
        prompt: |
          A machine peaks at @{P} GFLOP/s and has a memory bandwidth of @{B} GB/s. A kernel's intensity, in FLOPs per byte, is @{I}. Better use of the cache divides its memory traffic by @{k}, with the same arithmetic. By the roofline model, what is the result?
        choice:
          show: '@{it[1]} times as fast, and @{it[2] == 1 ? "compute" : "memory"}-bound'
          right: {value: '[N / (B * I), N == P ? 1 : 0]'}
          wrong:
            - value: 'N == P ? [k, 0] : [P / (B * I), 1]'
              why: '@{N == P ? "That follows the sloping line past the ridge, to a speed above the peak." : "That assumes that it reaches the peak, but its new intensity is still left of the ridge."}'
            - value: '[N / (B * I), N == P ? 0 : 1]'
              why: 'The gain is right, but the new intensity of @{I * k} is @{N == P ? "above" : "below"} the ridge at @{P / B}.'
            - value: '[1, 0]'
              text: No faster, and memory-bound
              why: The arithmetic is the same, but it was the memory traffic that set the time.
        verify: near(answer[1], max(I / P, 1 / B) / max(I / P, 1 / (k * B))) and (answer[2] == 1) == (I / P > 1 / (k * B))
        steps:
          - title: Find the speed before the change
            text: |
              Memory allows $@{B} \times @{I} = @{B * I}$ GFLOP/s, which is below the peak.
          - title: Compare the new intensity with the ridge
            text: |
              The intensity rises to $@{I} \times @{k} = @{I * k}$, and the ridge is at $@{P}/@{B} = @{P / B}$. So the kernel is @{N == P ? "now compute-bound" : "still memory-bound"}, at @{N} GFLOP/s.
          - title: Compare the speeds
            text: |
              The work is unchanged, so the speedup is $@{N}/@{B * I} = @{N / (B * I)}$.
        takeaway: Cutting memory traffic speeds a kernel up only until it reaches the ridge.
      - id: divergent-warps
        title: Sorting threads before a branch
        skill: 3
        kind: chain
        variants:
          - {w: 8, t: 40, a: 90, b: 10}
          - {w: 10, t: 80, a: 60, b: 20}
          - {w: 16, t: 100, a: 50, b: 30}
        let:
          f: floor(t / 32)
          T: (f + 1) * a + (w - f) * b
        prompt: |
          A GPU core runs @{w} warps of 32 threads, one warp at a time. At a branch, @{t} threads take a path of @{a} cycles, and the rest take one of @{b}. A warp runs each path that any of its threads takes, and every warp now has both kinds.

          What is the speedup on this branch if the slow threads are packed into as few warps as possible?
        number:
          answer: w * (a + b) / T
          decimals: 2
          slips:
            - value: w * (a + b) / (T - b)
              why: That runs only the slow path in the last slow warp, but it still has some quick threads.
            - value: w * a / (T - b)
              why: That charges a mixed warp only for its longer path. It runs the two paths one after the other.
        run:
          python: |
            threads = [@{a}] * @{t} + [@{b}] * (32 * @{w} - @{t})
            before = sum(sum(set(threads[k::@{w}])) for k in range(@{w}))
            after = sum(sum(set(threads[32 * k:32 * k + 32])) for k in range(@{w}))
            print(before / after)
        steps:
          - title: Time the mixed warps
            text: |
              Each runs both paths, for $@{w} \times (@{a} + @{b}) = @{w * (a + b)}$ cycles.
          - title: Pack the slow threads
            text: |
              They fill @{plural(f, "warp")}, with @{mod(t, 32)} left over in one warp that is still mixed. The other @{w - f - 1} warps are all quick.
              $$@{f} \times @{a} + @{a + b} + @{w - f - 1} \times @{b} = @{T}$$
          - title: Compare the totals
            text: |
              No thread does less work, yet the speedup is $@{w * (a + b)}/@{T} \approx @{fix(w * (a + b) / T, 2)}$.
        takeaway: A warp pays for every path that even one of its threads takes.
  - id: sharing-memory
    title: Sharing Memory
    cards:
      - title: Many readers or one writer
        text: |
          Each core has its own cache, and **snoops** on the others' requests to keep its copies current. In the **MSI** protocol, a cached block, or **line**, is **Modified** (the only valid copy), **Shared** (clean and read-only) or **Invalid**.

          - Reading an Invalid line is a bus request that makes it Shared. A Modified copy elsewhere is written back to memory and becomes Shared too.
          - Writing a line that is not Modified is a bus request that makes it Modified, and all other copies Invalid.
          - Other accesses need no bus request.
      - title: Sharing a line by accident
        text: |
          Coherence tracks whole lines, not variables. If one core keeps writing a variable while another core uses a **different** variable in the same line, the line bounces between them. This is **false sharing**. If they use the same variable, it is **true sharing**.

          To find an address's line, divide by the line size and round down. With 32-byte lines, addresses 36 and 60 share line 1, but 60 and 64 do not share. The cure is padding that moves the variables into separate lines.
    problems:
      - id: kinds-of-sharing
        title: Four pairs of accesses
        skill: 6
        prompt: |
          Cache lines are 64 bytes. Cores P and Q keep accessing 4-byte words at these decimal addresses. Match each case to what happens.
        match:
          - left: P writes 132, Q writes 188
            right: False sharing
            why: They are different words, but both lie in the line from 128 to 191.
          - left: P writes 188, Q writes 192
            right: Each keeps a separate line
            why: The words are adjacent, but a line boundary falls between them.
          - left: P writes 140, Q reads 140
            right: True sharing
            why: Q really needs the values that P writes.
          - left: P reads 132, Q reads 136
            right: Both keep copies of one line
            why: With no writes, neither copy is ever invalidated.
        steps:
          - title: Mark the line boundaries
            text: |
              Lines start at multiples of 64, so 128 to 191 is one line. Only address 192 is outside it.
          - title: Look for a write to a line that both use
            text: |
              Two readers can each hold a copy. It takes a write to invalidate the other core's line.
          - title: Ask whether any data is really exchanged
            text: |
              At address 140 it is, so that sharing is true. At 132 and 188 it is not, so that sharing is false.
        takeaway: False sharing needs one line, different words and at least one writer.
      - id: final-line-states
        title: Three caches after four accesses
        skill: 5
        variants:
          - {c: Q writes, d: R reads, key: iss}
          - {c: Q writes, d: P writes, key: mii}
          - {c: Q writes, d: Q reads, key: imi}
        prompt: |
          Cores P, Q and R use the MSI protocol, and a line starts Invalid in all three caches. P reads it, Q reads it, @{c} it, and then @{d} it. What are its final states in P, Q and R?
        choice:
          pick: key
          options:
            - id: iss
              text: Invalid, Shared, Shared
              why: Core R never asks for the line, and snooping alone does not give it a copy.
            - id: mii
              text: Modified, Invalid, Invalid
              why: Core P never writes, and its copy was invalidated by Q.
            - id: imi
              text: Invalid, Modified, Invalid
              why: That is the state after Q's write. Another core's request then takes away its sole ownership.
            - id: ims
              text: Invalid, Modified, Shared
              why: A Modified copy must be the only valid one, or later writes would go unseen.
            - id: isi
              text: Invalid, Shared, Invalid
              why: '@{key == "imi" ? "Reading its own Modified line is a hit for Q, and changes nothing." : "The core that made the last access must end up with a valid copy."}'
        run:
          python: |
            s = dict.fromkeys("PQR", "i")
            for step in ["P reads", "Q reads", "@{c}", "@{d}"]:
                core, op = step.split()
                if op == "writes": s = {k: "m" if k == core else "i" for k in s}
                elif s[core] == "i": s = {k: "s" if k == core or v == "m" else v for k, v in s.items()}
            print("".join(s.values()))
        steps:
          - title: Follow the two reads
            text: |
              P and Q each fetch a clean copy, so the states are Shared, Shared, Invalid.
          - title: Follow the write by Q
            text: |
              It must first invalidate P's copy, which leaves Invalid, Modified, Invalid.
          - title: Apply the last access
            text: |
              @{key == "iss" ? "R misses, so Q supplies the line and drops to Shared. The result is Invalid, Shared, Shared." : key == "mii" ? "P misses, takes the line from Q and invalidates it there. The result is Modified, Invalid, Invalid." : "Q hits in its own cache, with no bus request. The states stay Invalid, Modified, Invalid."}
        takeaway: A cached line stays Modified until another core asks for it or it is evicted.
      - id: stale-memory
        title: What main memory holds
        skill: 5
        kind: chain
        variants:
          - {v: 10, a: 5, b: 3, c: 20}
          - {v: 40, a: 7, b: 2, c: 11}
          - {v: 6, a: 12, b: 8, c: 4}
        prompt: |
          Two cores have write-back caches kept coherent by MSI. A Modified line is written to memory when another core requests it, and nothing is evicted. Variable `n` starts at @{v}, in memory only. What does **main memory** hold for `n` after these steps?

          ```
          P: n = n + @{a}
          P: n = n + @{b}
          Q: n = n + @{c}
          Q: reads n
          ```
        number:
          answer: v + a + b
          slips:
            - value: v + a + b + c
              why: That is the value in Q's cache. Its own read is a hit, so nothing sends it to memory.
            - value: v
              why: Nothing was evicted, but Q's request forced P to write its Modified line back.
            - value: v + c
              why: That has Q start from the stale value in memory, which coherence prevents.
        run:
          python: |
            memory, owner, held = @{v}, None, @{v}
            for core, add in [("P", @{a}), ("P", @{b}), ("Q", @{c}), ("Q", 0)]:
                if owner not in (None, core): memory = held
                owner, held = core, held + add
            print(memory)
        steps:
          - title: Follow the updates by P
            text: |
              Its line becomes Modified and holds $@{v} + @{a} + @{b} = @{v + a + b}$. Memory still has @{v}.
          - title: Follow the request from Q
            text: |
              Q must read `n` to add to it. P snoops that request and writes @{v + a + b} back to memory.
          - title: See whether anything else reaches memory
            text: |
              Q's line becomes Modified with @{v + a + b + c}, and its last read hits. Memory keeps @{v + a + b}.
        takeaway: Coherence keeps the cores' views current, even while main memory is out of date.
      - id: producer-and-readers
        title: Bus requests for a shared status word
        skill: 5
        kind: chain
        variants:
          - {w: 4, k: 3, r: 5, n: 10}
          - {w: 3, k: 2, r: 6, n: 20}
          - {w: 5, k: 7, r: 2, n: 12}
        prompt: |
          In each round, one core writes a word @{w} times, and then @{k} other cores each read it @{r} times. The caches use MSI, start empty and evict nothing. Count one bus request for each read miss, write miss or upgrade from Shared. How many are there in @{n} rounds?
        number:
          answer: n * (k + 1)
          slips:
            - value: n * k + 1
              why: That lets the writer stay Modified. The readers drop it to Shared, so it must upgrade in every round.
            - value: n * (k + w)
              why: That puts every write on the bus. After the first, the line is Modified and the rest hit.
            - value: n * (w + k * r)
              why: That counts every access, although most of them hit.
        run:
          python: |
            s, bus = ["I"] * (@{k} + 1), 0
            for _ in range(@{n}):
                for _ in range(@{w}):
                    if s[0] != "M": bus, s = bus + 1, ["M"] + ["I"] * @{k}
                for core in list(range(1, @{k} + 1)) * @{r}:
                    if s[core] == "I": bus, s[0], s[core] = bus + 1, "S", "S"
            print(bus)
        steps:
          - title: Count the writer's requests in one round
            text: |
              It starts the round Invalid or Shared, so its first write makes one request, which invalidates every other copy. Its other writes hit.
          - title: Count the readers' requests
            text: |
              Each of the @{k} readers misses once and then hits. The first of them drops the writer to Shared.
          - title: Repeat for all the rounds
            text: |
              Every round costs the same, so the total is $@{n} \times (1 + @{k}) = @{n * (k + 1)}$.
        takeaway: Bus traffic comes from changes in who holds a line, not from the number of accesses.
      - id: counters-in-one-line
        title: The cores that disturb one counter
        skill: 6
        kind: chain
        variants:
          - {B: 1000, s: 16, k: 5}
          - {B: 2000, s: 8, k: 7}
          - {B: 552, s: 24, k: 5}
        let:
          A: B + s * k
          L: floor(A / 64) * 64
          lo: ceil((L - B) / s)
          hi: floor((L + 63 - B) / s)
          Z: floor(s * k / 64) * 64
        prompt: |
          An array of @{s}-byte records starts at decimal address @{B}. Each of cores 0 to 15 keeps incrementing a 4-byte counter at the start of the record with its own number. Cache lines are 64 bytes. Which cores write to the line that holds the counter of core @{k}?
        choice:
          show: Cores @{it[1]} to @{it[2]}
          right: {value: '[lo, hi]'}
          wrong:
            - value: '[ceil(Z / s), floor((Z + 63) / s)]'
              why: That assumes that the array starts on a line boundary, but @{B} is not a multiple of 64.
            - value: '[k, k + floor(63 / s)]'
              why: That starts the line at this counter. Lines start at multiples of 64.
            - value: '[k, k]'
              text: Only core @{k}
              why: No other core writes this counter, but coherence works on the whole line around it.
        verify: same = filter(0:15, g(c) = rightArithShift(B + s * c, 6) == rightArithShift(B + s * k, 6)); answer == [min(same), max(same)]
        steps:
          - title: Find the counter's address
            text: |
              It lies @{k} records into the array, at $@{B} + @{k} \times @{s} = @{A}$.
          - title: Find the line around it
            text: |
              Rounding down to a multiple of 64 gives @{L}, so the line runs from there to @{L + 63}.
          - title: List the counters in that range
            text: |
              They run from core @{lo}, at @{B + s * lo}, to core @{hi}, at @{B + s * hi}. Padding each record to 64 bytes would separate them.
        takeaway: To find false sharing, work from real addresses, since an array need not start on a line boundary.
