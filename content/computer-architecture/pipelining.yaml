skills:
  - Count cycles and speedup in an ideal pipeline
  - Recognize data, control and structural hazards
  - Count stalls with and without forwarding
  - Reorder code to hide a load's delay
  - Trace a two-bit branch predictor
  - Find what mispredictions add to the CPI
lessons:
  - id: overlapping-instructions
    title: Overlapping Instructions
    cards:
      - title: Five instructions at once
        text: |
          The classic **pipeline** has five stages: fetch (F), decode and read registers (D), execute (X), memory (M) and write-back (W). In each cycle, every instruction moves on by one stage.

          With $k$ stages, the first instruction finishes after $k$ cycles, and another finishes in each cycle after that. So $n$ instructions take $k + n - 1$ cycles. The period must fit the **slowest** stage, plus the delay of the pipeline register that follows it.
        figures:
          - alt: Three instructions each pass through F, D, X, M and W, starting in cycles 1, 2 and 3. The last finishes in cycle 7.
            diagram: |
              height 110
              rect 0.5,2.6 5.5,3.4 blue fill
              rect 1.5,1.6 6.5,2.4 orange fill
              rect 2.5,0.6 7.5,1.4 green fill
              text -0.3,4 "Cycle"
              text 1,4 "1"
              text 2,4 "2"
              text 3,4 "3"
              text 4,4 "4"
              text 5,4 "5"
              text 6,4 "6"
              text 7,4 "7"
              text 1,3 "F"
              text 2,3 "D"
              text 3,3 "X"
              text 4,3 "M"
              text 5,3 "W"
              text 2,2 "F"
              text 3,2 "D"
              text 4,2 "X"
              text 5,2 "M"
              text 6,2 "W"
              text 3,1 "F"
              text 4,1 "D"
              text 5,1 "X"
              text 6,1 "M"
              text 7,1 "W"
      - title: Three things that get in the way
        text: |
          A **hazard** keeps an instruction from taking its next step on time. In a **structural** hazard, two instructions need one piece of hardware in the same cycle. In a **data** hazard, one needs a value that an earlier one has not yet written. In a **control** hazard, the next address to fetch depends on an undecided branch.

          The simplest cure is to **stall**: the later instruction waits while the earlier ones move on. Each stall cycle adds one to the total.
    problems:
      - id: fill-and-flow
        title: The time for a run of instructions
        skill: 1
        variants:
          - {k: 5, n: 40, T: 250}
          - {k: 8, n: 25, T: 200}
          - {k: 12, n: 60, T: 400}
        prompt: |
          A pipeline has @{k} stages and a @{T} ps clock period. It starts empty, takes in one instruction per cycle and never stalls. How long does it take to complete @{n} instructions?
        number:
          answer: (k + n - 1) * T / 1000
          unit: ns
          slips:
            - value: k * n * T / 1000
              why: That lets each instruction finish before the next begins.
            - value: (k + n) * T / 1000
              why: That counts the first instruction twice. Only @{n - 1} follow it.
            - value: n * T / 1000
              why: That leaves out the cycles in which the pipeline fills and nothing finishes.
        verify: near(1000 * answer / T, max(map(1:n, g(s) = max(s:(s + k - 1)))))
        steps:
          - title: Follow the first instruction
            text: |
              It spends a cycle in each stage, so it finishes at the end of cycle @{k}.
          - title: Add those behind it
            text: |
              Each of the other @{n - 1} finishes one cycle later, for $@{k} + @{n - 1} = @{k + n - 1}$ cycles in all.
          - title: Convert to time
            text: |
              A cycle is @{T / 1000} ns, so the run takes $@{k + n - 1} \times @{T / 1000} = @{(k + n - 1) * T / 1000}$ ns.
        takeaway: A pipeline pays for its depth once, and then finishes one instruction per cycle.
      - id: name-the-hazard
        title: Four situations in a pipeline
        skill: 2
        prompt: |
          A five-stage pipeline runs instructions in order, reading registers in stage 2 and writing them in stage 5. Match each situation to its hazard.
        match:
          - left: An `add` reads `x5` right after a `lw` into `x5`
            right: Data hazard
            why: The read comes before the load has written its result.
          - left: A `div` needs the only divider while it is busy
            right: Structural hazard
            why: Two instructions want one unit, and a second divider would cure it.
          - left: A fetch is due before a `beq` has compared
            right: Control hazard
            why: The address to fetch depends on the comparison.
          - left: A `sub` writes `x5` right after an `add` reads it
            right: No hazard
            why: The earlier instruction has read `x5` long before the later one writes it.
        steps:
          - title: Ask what each later instruction is waiting for
            text: |
              The `div` waits for hardware, which is structural. The fetch waits for a decision, which is control.
          - title: Time the read that follows a write
            text: |
              The `add` is in stage 2 while the load is only in stage 3, so it would get the old value. That is a data hazard.
          - title: Time the write that follows a read
            text: |
              The `sub` writes four cycles after the `add` has read, so nothing can go wrong.
        takeaway: Sharing a register is a hazard only if the pipeline could do the accesses in the wrong order.
      - id: uneven-stages
        title: The speedup with uneven stages
        skill: 1
        kind: chain
        variants:
          - {a: 200, b: 120, c: 180, d: 280, f: 120, r: 20}
          - {a: 180, b: 150, c: 220, d: 200, f: 100, r: 30}
          - {a: 300, b: 140, c: 200, d: 260, f: 140, r: 25}
        let:
          S: a + b + c + d + f
          M: max(a, b, c, d, f)
        prompt: |
          A single-cycle processor does all five steps in the chart in one cycle. Pipelining gives each step its own stage, and adds a @{r} ps register delay to each. What is the speedup on a very long program with no stalls?
        figures:
          - alt: The steps F, D, X, M and W take @{a}, @{b}, @{c}, @{d} and @{f} ps.
            plot: |
              categories "F" "D" "X" "M" "W"
              y 0..350 "Delay (ps)" step=100
              axes height=130
              bars @{a} @{b} @{c} @{d} @{f} values
        number:
          answer: S / (M + r)
          decimals: 1
          slips:
            - value: '5'
              why: That would need five equal stages and no register delay.
            - value: S / M
              why: That leaves the register delay out of the new period.
            - value: S / (S / 5 + r)
              why: That fits the clock to the average stage, which is too short for the slowest.
        verify: near(answer, 1e9 * sum([a, b, c, d, f]) / ((1e9 + 4) * max([a, b, c, d, f] + r)))
        steps:
          - title: Find the time per instruction before
            text: |
              One cycle covers all five steps, which add up to @{S} ps.
          - title: Find the pipelined period
            text: |
              All stages share one clock, so it must fit the slowest with its register: $@{M} + @{r} = @{M + r}$ ps.
          - title: Compare the rates
            text: |
              Filling the pipeline is negligible here, so both designs finish one instruction per cycle.
              $$\frac{@{S}}{@{M + r}} = @{fix(S / (M + r), 1)}$$
        takeaway: The slowest stage, not the number of stages, sets a pipeline's speed.
      - id: one-memory-port
        title: Fetching and loading through one port
        skill: 2
        kind: chain
        variants:
          - {p: 1, q: 2, n: 4}
          - {p: 2, q: 3, n: 6}
          - {p: 1, q: 3, n: 7}
        prompt: |
          In this pipeline, fetches and loads share one memory that serves one access per cycle, and loads have priority. Instruction 1 is fetched in cycle 1. Instructions @{p} and @{q} are loads, no others access data, and there are no other hazards. In which cycle is instruction @{n} fetched?
        figures:
          - alt: Five stages run F, D, X, M and W. Both F and M connect to one memory.
            graph: |
              digraph {
                node [shape=box, width=0.35]; nodesep=0.25; ranksep=0.3
                {rank=same; F -> D -> X -> M -> W}
                F -> Memory [dir=both, color=orange]; M -> Memory [dir=both, color=orange]
              }
        number:
          answer: n + 2
          slips:
            - value: n
              why: That needs separate instruction and data memories. Here a load blocks the fetch.
            - value: n + 1
              why: That counts only one conflict, but both loads reach memory before this fetch.
        run:
          python: |
            busy, cycle = set(), 0
            for k in range(1, @{n} + 1):
                cycle += 1
                while cycle in busy: cycle += 1
                if k in (@{p}, @{q}): busy.add(cycle + 3)
            print(cycle)
        steps:
          - title: Find when the loads use the memory
            text: |
              Stage M comes three cycles after F, so they use it in cycles @{p + 3} and @{q + 3}.
          - title: List the cycles left for fetching
            text: |
              Instructions take the free cycles in order: @{filter(1:(n + 2), g(x) = x != p + 3 and x != q + 3)}.
          - title: Count along that list
            text: |
              The @{ordinal(n)} fetch is in cycle @{n + 2}, two cycles late.
        takeaway: With one memory port, every data access takes a cycle away from fetching.
      - id: split-a-stage
        title: Splitting the slowest stage
        skill: 1
        kind: chain
        variants:
          - {a: 250, d: 400, r: 20}
          - {a: 220, d: 360, r: 30}
          - {a: 280, d: 480, r: 10}
        prompt: |
          The chart gives the logic delays of a pipeline's five stages. Every stage also has a @{r} ps register delay. The slowest stage's logic is split evenly into two stages. At the fastest clock, how long does **one** instruction now take to pass through the pipeline?
        figures:
          - alt: The stages F, D, X, M and W take @{a}, 150, 170, @{d} and 100 ps.
            plot: |
              categories "F" "D" "X" "M" "W"
              y 0..600 "Delay (ps)" step=200
              axes height=130
              bars @{a} 150 170 @{d} 100 values
        choice:
          show: '@{it} ps'
          right: {value: 6 * (a + r)}
          wrong:
            - value: 6 * (d / 2 + r)
              why: That fits the clock to the new half stages, but another stage is now the slowest.
            - value: 5 * (a + r)
              why: That uses the new period with the old number of stages.
            - value: a + d + 420 + 6 * r
              why: That lets the instruction leave each stage as soon as it is done. It must wait for the clock.
        verify: T = [a, 150, 170, d / 2, d / 2, 100] + r; answer / count(T) == max(T)
        steps:
          - title: Find the slowest stage after the split
            text: |
              The two halves take @{d / 2} ps each, so the first stage, at @{a} ps, is the new limit.
          - title: Set the clock
            text: |
              With its register, that stage needs $@{a} + @{r} = @{a + r}$ ps.
          - title: Follow one instruction through
            text: |
              It spends a whole period in each of six stages: $6 \times @{a + r} = @{6 * (a + r)}$ ps.
        takeaway: Splitting one stage helps the clock only until another stage becomes the slowest.
  - id: stalls-and-forwarding
    title: Stalls and Forwarding
    cards:
      - title: Waiting for the register file
        text: |
          Without extra paths, an instruction reads its registers in stage D, and a result is written in stage W. The register file writes in the first half of a cycle and reads in the second, so a reader's D may share a cycle with the writer's W.

          The reader must therefore run at least **three** cycles behind the writer. It stalls for 2 cycles if it comes right after, and for 1 if another instruction lies between. A stall also holds back everything behind it.
      - title: Forwarding, and the stall that remains
        text: |
          **Forwarding** sends a result straight to the ALU's input. An ALU result is ready after X, in time for the very next instruction. A loaded value is ready only after M, so an instruction that needs it in the ALU right after the load stalls for **one** cycle.

          A compiler can hide this **load-use** stall by moving an independent instruction into the gap. The move must not change any value that an instruction reads.
        figures:
          - alt: A load passes through F, D, X, M and W. The add behind it waits one cycle after D, so that the value can be forwarded from the load's M to the add's X.
            diagram: |
              height 100
              text 0,2 "lw"
              text 0,0.5 "add"
              text 1,2 "F"
              text 2,2 "D"
              text 3,2 "X"
              text 4,2 "M"
              text 5,2 "W"
              text 2,0.5 "F"
              text 3,0.5 "D"
              text 4,0.5 "wait" red
              text 5,0.5 "X"
              text 6,0.5 "M"
              text 7,0.5 "W"
              arrow 4.2,1.7 4.8,0.8 orange
    problems:
      - id: stalls-for-a-pair
        title: The wait between two instructions
        skill: 3
        prompt: |
          In a five-stage pipeline, a `sub` uses the result of the instruction just before it. A register can be read in the cycle in which it is written. Match each producer to the stall that it causes.
        match:
          - left: An `add`, with forwarding
            right: No stall
            why: Its result leaves the ALU just as the `sub` is about to enter.
          - left: A `lw`, with forwarding
            right: 1 cycle
            why: Its value arrives one stage later than an ALU result.
          - left: An `add`, without forwarding
            right: 2 cycles
            why: The register read must wait from cycle 3 until the write in cycle 5.
        steps:
          - title: Write down the unstalled timing
            text: |
              The producer is in X, M and W in cycles 3, 4 and 5. The `sub` would be in D in cycle 3 and X in cycle 4.
          - title: Time the forwarded values
            text: |
              A sum is ready at the end of cycle 3, which is in time. A loaded word is ready at the end of cycle 4, so X slips to cycle 5.
          - title: Time the route through the register file
            text: |
              Without forwarding, D must line up with W. It slips from cycle 3 to cycle 5.
        takeaway: A stall is the gap between when a value is needed and when it can first be delivered.
      - id: cycles-with-forwarding
        title: Total cycles with forwarding
        skill: 3
        variants:
          - {a: 5, b: 6, s1: 1, s2: 1}
          - {a: 10, b: 6, s1: 0, s2: 1}
          - {a: 10, b: 5, s1: 0, s2: 0}
        prompt: |
          This code runs on a five-stage pipeline with full forwarding. A loaded value is ready at the end of the memory stage. How many cycles does it take, from the first fetch through the last write-back?

          ```
          lw  x5, 0(x10)
          lw  x6, 4(x@{a})
          add x7, x@{b}, x11
          lw  x8, 0(x7)
          sub x9, x8, x6
          ```
        number:
          answer: 10 + s1 + s2
          unit: cycles
          slips:
            - value: '9'
              why: That assumes that forwarding removes every stall. It cannot deliver a loaded word before memory does.
            - value: 11 + s1 + s2
              why: That is one stall too many. The address in `x7` comes from the ALU, so it is forwarded in time.
        run:
          python: |
            ready, x = {}, 2
            for load, d, src in [(1, 5, [10]), (1, 6, [@{a}]), (0, 7, [@{b}, 11]), (1, 8, [7]), (0, 9, [8, 6])]:
                x = max([x + 1] + [ready.get(r, 0) for r in src])
                ready[d] = x + 1 + load
            print(x + 2)
        steps:
          - title: Count the cycles with no stalls
            text: |
              The first instruction takes 5 cycles and the other four add one each, making 9.
          - title: Test the instruction right after each load
            text: |
              Only that one can be too early. A base register counts as a use.

              | Loaded | Next reads | Stall |
              |---|---|---|
              | `x5` | `x@{a}` | @{s1} |
              | `x6` | `x@{b}`, `x11` | @{s2} |
              | `x8` | `x8`, `x6` | 1 |
          - title: Add the stalls
            text: |
              The sum in `x7` is forwarded with no wait, so the total is $9 + @{1 + s1 + s2} = @{10 + s1 + s2}$ cycles.
        takeaway: With full forwarding, look only for loads whose value the very next instruction needs.
      - id: fill-the-load-slot
        title: A schedule with no stall
        skill: 4
        prompt: |
          With forwarding, a load causes a stall if the very next instruction uses its value. Reorder this code so that it has no stalls and gives the same results.

          ```
          lw   x5, 0(x10)
          add  x6, x5, x12
          addi x10, x10, 4
          sw   x6, 0(x10)
          ```
        order:
          - text: '`lw x5, 0(x10)`'
            why: It must use `x10` before the pointer is advanced.
          - text: '`addi x10, x10, 4`'
            why: It does not need `x5`, so it can fill the cycle after the load.
          - text: '`add x6, x5, x12`'
            why: The loaded value can now be forwarded in time.
          - text: '`sw x6, 0(x10)`'
            why: It needs both the sum and the advanced pointer.
        steps:
          - title: Find the stall
            text: |
              The `add` reads `x5` right after the load, so something must go between them.
          - title: Find an instruction that is free to move
            text: |
              The `sw` needs the sum, so it is not. The `addi` shares no register with the `add`, so those two can swap.
          - title: Check the addresses
            text: |
              The `addi` is still after the load and before the store, so both use the same addresses as before.
        takeaway: Fill the cycle after a load with work that does not need the loaded value.
      - id: stalls-without-forwarding
        title: Overlapping waits without forwarding
        skill: 3
        kind: chain
        variants:
          - {a: 5, b: 6}
          - {a: 5, b: 7}
          - {a: 12, b: 6}
        let:
          d2: 'a == 5 ? 5 : 3'
          d3: max(d2 + 1, 5)
          need: '(b == 6 ? d2 : d3) + 3'
          d4: max(d3 + 1, need)
        prompt: |
          This code runs in order on a five-stage pipeline with **no** forwarding. Registers are read in stage 2 and written in stage 5, and can be read in the cycle in which they are written. How many stall cycles are there in all?

          ```
          add x5, x10, x11
          sub x6, x@{a}, x13
          add x7, x5, x14
          sub x8, x@{b}, x15
          ```
        number:
          answer: d4 - 5
          unit: cycles
          slips:
            - value: '(a == 5 ? 2 : 0) + 1 + (b == 6 ? 1 : 2)'
              why: That counts each dependence on its own. One stall also delays later instructions, which can cover their wait.
            - value: '0'
              why: That would need forwarding. Here each value must go through the register file.
        run:
          python: |
            slots = []
            for d, src in [(5, [10, 11]), (6, [@{a}, 13]), (7, [5, 14]), (8, [@{b}, 15])]:
                while any(r in slots[-2:] for r in src): slots.append(None)
                slots.append(d)
            print(slots.count(None))
        steps:
          - title: Find when the first result can be read
            text: |
              Line 1 reads in cycle 2 and writes `x5` three cycles later, in cycle 5.
          - title: Give each line its earliest read
            text: |
              It must come after the previous line's read, and no sooner than its sources are written.

              | Line | Waits for | Reads | Writes |
              |---|---|---|---|
              | 2 | @{a == 5 ? "Line 1" : "Nothing"} | @{d2} | @{d2 + 3} |
              | 3 | Line 1 | @{d3} | @{d3 + 3} |
              | 4 | Line @{b - 4} | @{d4} | @{d4 + 3} |
          - title: Compare with an unstalled run
            text: |
              Line 4 would have read in cycle 5, so the number of stall cycles is $@{d4} - 5 = @{d4 - 5}$.
        takeaway: Track actual cycles, because one stall can satisfy several dependences at once.
      - id: move-past-a-store
        title: Moving a pointer update upward
        skill: 4
        kind: chain
        variants:
          - {o: 4, s: 12}
          - {o: 8, s: 24}
          - {o: 12, s: 16}
        prompt: |
          To remove a load-use stall, a compiler moves the `addi` to just after the `lw`. What must the store become?

          ```
          lw   x5, 0(x10)
          add  x5, x5, x11
          sw   x5, @{o}(x10)
          addi x10, x10, @{s}
          ```
        choice:
          show: '`sw x5, @{it}(x10)`'
          right: {value: o - s}
          wrong:
            - value: o
              why: The pointer has already advanced, so the unchanged store would land @{s} bytes too high.
            - value: o + s
              why: That adds the step a second time. The offset must cancel it.
            - value: -s
              why: That cancels the step but loses the original offset of @{o}.
        verify: (1000 + s) + answer == 1000 + o
        steps:
          - title: Find the address that must not change
            text: |
              Call the starting pointer $p$. The original store writes to $p + @{o}$.
          - title: See what the store's base is after the move
            text: |
              The `addi` now runs before the store, so `x10` holds $p + @{s}$.
          - title: Choose the offset that makes up for it
            text: |
              We need $p + @{s} + d = p + @{o}$, so $d = @{o} - @{s} = @{o - s}$.
        takeaway: When a pointer update moves above a memory access, subtract its step from that access's offset.
  - id: predicting-branches
    title: Predicting Branches
    cards:
      - title: A predictor with a short memory
        text: |
          Instead of waiting for a branch, a pipeline guesses its outcome. A **two-bit predictor** keeps a counter from 0 to 3. It predicts taken (T) at 2 or 3, and not taken (N) at 0 or 1.

          **After** each prediction, the real outcome moves the counter up for T or down for N, stopping at the ends. From 3, the outcomes N, T give a wrong guess and then a right one, and leave the counter back at 3.
        figures:
          - alt: States 0 to 3 lie in a row. T moves one state up and N moves one down. N keeps state 0 at 0, and T keeps state 3 at 3.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]; ranksep=0.25
                0 -> 1 [label=T]; 1 -> 2 [label=T]; 2 -> 3 [label=T]; 3 -> 3 [label=T]
                3 -> 2 [label=N]; 2 -> 1 [label=N]; 1 -> 0 [label=N]; 0 -> 0 [label=N]
                2 [color=green, style=filled]; 3 [color=green, style=filled]
              }
      - title: The cost of a wrong guess
        text: |
          After a misprediction, the instructions fetched behind the branch are discarded. If a branch is decided at the end of stage 3, two are lost, so the **penalty** is 2 cycles.

          The added CPI is the product of three things: branches per instruction, the misprediction rate and the penalty. With 10% branches, of which 30% are guessed wrongly,
          $$0.1 \times 0.3 \times 2 = 0.06$$
          That raises an ideal CPI of 1 to 1.06.
    problems:
      - id: mispredict-cpi
        title: The CPI with wrong guesses
        skill: 6
        variants:
          - {b: 20, a: 90, p: 12}
          - {b: 15, a: 92, p: 15}
          - {b: 25, a: 94, p: 10}
        let:
          m: b * (100 - a) / 10
        prompt: |
          A pipeline has a CPI of 1 apart from mispredictions, each of which costs @{p} cycles. Branches are @{b}% of its instructions, and it predicts @{a}% of them correctly. What is its CPI?
        number:
          answer: 1 + m * p / 1000
          decimals: 2
          slips:
            - value: 1 + (100 - a) * p / 100
              why: That applies the misprediction rate to all instructions, not just the branches.
            - value: 1 + b * p / 100
              why: That charges every branch, but a correct guess costs nothing.
            - value: m * p / 1000
              why: That is only the added CPI. Each instruction still takes its own cycle.
        verify: near(100 * answer, (100 - b) + b * (a / 100 + (1 - a / 100) * (1 + p)))
        steps:
          - title: Count the wrong guesses in a sample
            text: |
              Of 1000 instructions, @{10 * b} are branches. The predictor misses @{100 - a}% of those, or @{m}.
          - title: Find the cycles that they waste
            text: |
              Each flushes the pipeline, for $@{m} \times @{p} = @{m * p}$ cycles in all.
          - title: Add the useful cycles and average
            text: |
              The instructions themselves take 1000 cycles.
              $$\frac{1000 + @{m * p}}{1000} = @{fix(1 + m * p / 1000, 2)}$$
        takeaway: Only branches that are guessed wrongly pay the penalty.
      - id: trace-a-predictor
        title: Six outcomes through a predictor
        skill: 5
        variants:
          - {s: 1, o: [1, 1, 1, 0, 1, 1]}
          - {s: 3, o: [0, 0, 0, 1, 1, 1]}
          - {s: 0, o: [0, 1, 1, 1, 0, 1]}
        let:
          c2: min(3, max(0, s + 2 * o[1] - 1))
          c3: min(3, max(0, c2 + 2 * o[2] - 1))
          c4: min(3, max(0, c3 + 2 * o[3] - 1))
          c5: min(3, max(0, c4 + 2 * o[4] - 1))
          c6: min(3, max(0, c5 + 2 * o[5] - 1))
          G: floor([s, c2, c3, c4, c5, c6] / 2)
          L: '["N", "T"]'
          w: sum(abs(G - o))
        prompt: |
          A two-bit counter starts at @{s}, and predicts taken at 2 or 3. After each branch, it goes up by 1 if taken (T) and down by 1 if not (N), staying within 0 to 3. How many of these outcomes does it **mispredict**?

          `@{L[o[1] + 1]} @{L[o[2] + 1]} @{L[o[3] + 1]} @{L[o[4] + 1]} @{L[o[5] + 1]} @{L[o[6] + 1]}`
        number:
          answer: w
          slips:
            - value: sum(abs(floor([c2, c3, c4, c5, c6, min(3, c6 + 1)] / 2) - o))
              why: That updates the counter before predicting. The guess is made while the outcome is still unknown.
        run:
          python: |
            state, wrong = @{s}, 0
            after = {0: (0, 1), 1: (0, 2), 2: (1, 3), 3: (2, 3)}
            for taken in @{o}:
                wrong += (state >= 2) != taken
                state = after[state][taken]
            print(wrong)
        steps:
          - title: Make the first guess from the starting state
            text: |
              At @{s}, the counter predicts @{L[G[1] + 1]}. The outcome is @{L[o[1] + 1]}, which then leaves it at @{c2}.
          - title: Repeat, always guessing before updating
            text: |
              Each row shows the counter as the branch arrives.

              | Counter | Guess | Outcome |
              |---|---|---|
              | @{s} | @{L[G[1] + 1]} | @{L[o[1] + 1]} |
              | @{c2} | @{L[G[2] + 1]} | @{L[o[2] + 1]} |
              | @{c3} | @{L[G[3] + 1]} | @{L[o[3] + 1]} |
              | @{c4} | @{L[G[4] + 1]} | @{L[o[4] + 1]} |
              | @{c5} | @{L[G[5] + 1]} | @{L[o[5] + 1]} |
              | @{c6} | @{L[G[6] + 1]} | @{L[o[6] + 1]} |
          - title: Count the disagreements
            text: |
              The guess differs from the outcome in @{w} of the 6 rows, so the accuracy is @{pct(1 - w / 6, 0)}.
        takeaway: Predict from the old state, and only then move the counter toward the outcome.
      - id: inner-loop-accuracy
        title: Predicting an inner loop
        skill: 5
        variants:
          - {n: 5}
          - {n: 8}
          - {n: 20}
        prompt: |
          An inner loop makes @{n} passes, each ending in one backward branch, and the whole loop is run very many times. That branch has its own two-bit counter, which stays within 0 to 3 and predicts taken at 2 or 3. What is its long-run accuracy?
        choice:
          show: '@{fix(it, 1)}%'
          right: {value: 100 * (n - 1) / n}
          wrong:
            - value: 100 * (n - 2) / n
              why: That also misses the first pass of each run, as a one-bit predictor would.
            - value: 100 * n / (n + 1)
              why: That has @{n} taken branches and then an exit. The branch of the last pass is the exit.
            - value: '100'
              why: The counter cannot count passes, so the exit always surprises it.
        verify: 'T = iterate(g(y, k) = mod(k, n) == 0 ? [max(0, y[1] - 1), y[2] + (y[1] < 2 ? 1 : 0)] : [min(3, y[1] + 1), y[2] + (y[1] >= 2 ? 1 : 0)], [2, 0], 10 * n); near(answer, 10 * T[2] / n)'
        steps:
          - title: Write the outcomes of one run
            text: |
              The branch is taken @{n - 1} times, and then falls through once.
          - title: Follow the counter across the exit
            text: |
              The taken branches push it to 3. The exit is mispredicted and lowers it only to 2, so the next run's first branch is still predicted taken.
          - title: Count the correct guesses
            text: |
              There is one miss in each run.
              $$\frac{@{n - 1}}{@{n}} = @{pct((n - 1) / n, 1)}$$
        takeaway: A two-bit counter survives one surprise, so it misses only the exit of a repeated long loop.
      - id: accuracy-needed
        title: The accuracy that a deep pipeline needs
        skill: 6
        kind: chain
        variants:
          - {k: 11, b: 20, c: 1.1}
          - {k: 9, b: 25, c: 1.16}
          - {k: 6, b: 16, c: 1.08}
        let:
          x: round(c - 1, 4)
          w: b * (k - 1) / 100
        prompt: |
          A pipeline fetches one instruction per cycle in stage 1, and decides branches at the end of stage @{k}. After a wrong guess, it fetches the right instruction in the next cycle. Branches are @{b}% of instructions, and nothing else stalls. What prediction accuracy gives a CPI of @{c}?
        number:
          answer: 100 - 100 * x / w
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * x / w
              why: That is the share of branches that may be guessed wrongly.
            - value: 100 - 10000 * x / (b * k)
              why: That loses @{k} cycles each time, but the branch itself occupies one of those stages.
        verify: near((100 - b + b * (answer / 100 + (1 - answer / 100) * k)) / 100, c)
        steps:
          - title: Find the penalty
            text: |
              When the branch is in stage @{k}, the @{k - 1} stages behind it hold wrong instructions. So a miss costs @{k - 1} cycles.
          - title: Set the added CPI equal to the allowance
            text: |
              The ideal CPI is 1, which leaves @{x} for a misprediction rate $m$.
              $$@{b / 100} \times m \times @{k - 1} = @{x}$$
          - title: Solve, and turn misses into accuracy
            text: |
              We get $m = @{x}/@{w} = @{round(x / w, 6)}$, so @{fix(100 - 100 * x / w, 1)}% of the guesses must be right.
        takeaway: The later a pipeline decides its branches, the fewer wrong guesses it can afford.
      - id: deeper-pipeline
        title: A faster clock with a larger penalty
        skill: 6
        kind: chain
        variants:
          - {m: 10, p: 3, q: 15, g: 3}
          - {m: 15, p: 2, q: 20, g: 3.2}
          - {m: 5, p: 4, q: 18, g: 3.5}
        let:
          A: 1 + m * p / 500
          B: 1 + m * q / 500
        prompt: |
          Deepening a pipeline raises its clock from 2 GHz to @{g} GHz, and its misprediction penalty from @{p} to @{q} cycles. In both designs, 20% of instructions are branches, @{m}% of those are mispredicted, and the CPI is otherwise 1. What is the speedup?
        number:
          answer: g / 2 * A / B
          decimals: 2
          slips:
            - value: g / 2
              why: That is the gain in clock rate alone. The deeper pipeline also wastes more cycles.
            - value: g / 2 / B
              why: That compares with a perfect old pipeline, but it had mispredictions too.
        verify: near(answer * (500 + m * q) / g, (500 + m * p) / 2)
        steps:
          - title: Find how often the penalty is paid
            text: |
              In either design, there are $0.2 \times @{m / 100} = @{m / 500}$ mispredictions per instruction.
          - title: Find each CPI
            text: |
              The old one is $1 + @{m / 500} \times @{p} = @{A}$, and the new one is $1 + @{m / 500} \times @{q} = @{B}$.
          - title: Weigh the clock against the CPI
            text: |
              Time per instruction is CPI over clock rate, so old over new is
              $$\frac{@{A}}{@{B}} \times \frac{@{g}}{2} \approx @{fix(g / 2 * A / B, 2)}$$
        takeaway: Mispredictions take back part of the clock speed that a deeper pipeline gains.
