skills:
  - Order the steps that carry out an instruction
  - Tell which datapath units an instruction uses
  - Set the control signals for each kind of instruction
  - Predict the effect of a stuck control signal
  - Find the path that limits a single-cycle clock
  - Compare single-cycle and multicycle processors
lessons:
  - id: through-the-datapath
    title: Through the Datapath
    cards:
      - title: The route of an instruction
        text: |
          The **datapath** is the hardware through which values flow. The program counter (PC) addresses the **instruction memory**. The fetched instruction names the registers to read from the **register file**, and the **immediate generator** sign-extends any constant in it.

          The **arithmetic logic unit** (ALU) then computes a result or an address. Only loads and stores go on to the **data memory**. Last, a result may be **written back** to the register file.
        figures:
          - alt: The PC feeds instruction memory, which feeds the registers and the immediate generator. Both feed the ALU, which feeds data memory. The ALU and data memory can write back to the registers.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.25
                {rank=same; PC; im}
                im [label="Instr. memory"]; dm [label="Data memory"]
                PC -> im; im -> Registers; im -> Immediate
                Registers -> ALU; Immediate -> ALU; ALU -> dm
                wb [label="Register write-back"]
                ALU -> wb; dm -> wb
              }
      - title: Each instruction takes what it needs
        text: |
          The ALU has a different job for each kind of instruction.

          | Kind | ALU computes | Afterward |
          |---|---|---|
          | `add` | `rs1 + rs2` | Write `rd` |
          | `addi` | `rs1 + imm` | Write `rd` |
          | `lw` | `rs1 + imm` | Read memory, write `rd` |
          | `sw` | `rs1 + imm` | Store `rs2` |
          | `beq` | `rs1 - rs2` | Choose the PC |

          In `sw x3, 4(x2)`, the base `x2` is `rs1`. Separate adders form `PC + 4` and the branch target `PC + imm`. A `beq` takes the target if the ALU's result is zero.
    problems:
      - id: steps-of-a-load
        title: A load from start to finish
        skill: 1
        prompt: |
          Order the steps that carry out `lw x5, 12(x6)`.
        order:
          - text: Read the memory word that the PC points to
            why: Nothing is known about the instruction until it is fetched.
          - text: Read `x6` from the register file
            why: The register's number comes from the fetched instruction.
          - text: Add 12 in the ALU
            why: The addition needs the base register's value.
          - text: Read the memory word that the ALU points to
            why: The data memory needs the finished address.
          - text: Write `x5` in the register file
            why: The value exists only once the data memory has supplied it.
        steps:
          - title: Tell the two memory reads apart
            text: |
              The PC points to the instruction itself, so that read starts everything. The other read gets the data.
          - title: Ask what the data read needs
            text: |
              Its address is `x6 + 12`, so the register read and then the addition must come before it.
          - title: Deliver the result
            text: |
              The loaded word goes back to the register file, into `x5`.
        takeaway: A load uses five units in a chain, each waiting for the one before.
      - id: units-left-idle
        title: What each instruction needs
        skill: 2
        prompt: |
          Match each instruction to its use of the data memory and of the register file's write port.
        match:
          - left: '`lw x5, 0(x6)`'
            right: Uses both
            why: It reads a word from memory and puts it in `x5`.
          - left: '`sw x5, 0(x6)`'
            right: Uses only the data memory
            why: Register `x5` is a source here, so no register changes.
          - left: '`addi x5, x6, 8`'
            right: Uses only the write port
            why: Its constant comes from the instruction, not from data memory.
          - left: '`beq x5, x6, top`'
            right: Uses neither
            why: It changes only the PC, which is outside the register file.
        steps:
          - title: Find the instructions that move data to or from memory
            text: |
              Only the load and the store do. All four are fetched, but from the instruction memory.
          - title: Find those that produce a register value
            text: |
              The load and the `addi` both write `x5`. The store and the branch only read it.
          - title: Combine the two lists
            text: |
              The load is on both, the branch is on neither, and the other two are on one each.
        takeaway: Ask what state an instruction reads and changes, and its units follow.
      - id: steps-of-a-branch
        title: How a branch is decided
        skill: 1
        prompt: |
          A single-cycle processor executes a taken `beq x5, x6, top`. Order these events so that each causes the next.
        order:
          - text: The instruction's bits leave memory
            why: They carry the numbers of the two registers.
          - text: Two register values reach the ALU
            why: The register file can respond only to the fetched register numbers.
          - text: The ALU signals a result of zero
            why: Subtracting the two equal values gives zero.
          - text: A multiplexer selects the target address
            why: Its select input depends on the comparison.
          - text: The PC takes on a new value
            why: It captures the selected address at the clock edge that ends the cycle.
        steps:
          - title: Work back from the state that changes
            text: |
              A branch changes only the PC. Its input comes from a multiplexer that chooses between `PC + 4` and the target.
          - title: Find what steers that choice
            text: |
              The target is chosen when the ALU finds that `x5 - x6` is zero.
          - title: Find what the comparison waits for
            text: |
              It needs both register values, and those need the fetched instruction.
        takeaway: A branch's target can be computed early, but choosing it must wait for the comparison.
      - id: alu-output-for-a-store
        title: The ALU's output during a store
        skill: 2
        kind: chain
        variants:
          - {a: 70, b: 400, o: 24}
          - {a: 36, b: 1200, o: 16}
          - {a: 500, b: 840, o: 60}
        prompt: |
          Register `x7` holds @{a} and `x9` holds @{b}. What value leaves the ALU while this datapath executes `sw x7, @{o}(x9)`?
        figures:
          - alt: Register rs1 feeds the ALU. A multiplexer picks its other input from rs2 or the immediate. The ALU and rs2 both feed the data memory.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.22
                rs1 -> ALU; imm -> Mux; rs2 -> Mux; Mux -> ALU
                ALU -> "Data memory"; rs2 -> "Data memory"
                {rank=same; rs1; imm; rs2}
              }
        number:
          answer: b + o
          slips:
            - value: a + o
              why: That uses `x7` as the base. The base is the register in parentheses.
            - value: a + b
              why: That adds the two registers, but the multiplexer selects the immediate.
            - value: a
              why: That is the value stored, which reaches memory without passing through the ALU.
        verify: answer - o == b
        steps:
          - title: Decide what a store needs from the ALU
            text: |
              Memory needs an address and a value. The value, @{a}, comes straight from `x7`, so the ALU makes the address.
          - title: Identify the two inputs
            text: |
              The base `x9` is `rs1`. The multiplexer passes the immediate, @{o}, in place of `rs2`.
          - title: Form the address
            text: |
              The ALU outputs $@{b} + @{o} = @{b + o}$, and @{a} is written there.
        takeaway: For loads and stores, the ALU computes the address while the data goes around it.
      - id: register-reads-needed
        title: How busy the read ports are
        skill: 2
        kind: chain
        variants:
          - {r: 30, m: 20, l: 25, s: 10, b: 15}
          - {r: 40, m: 15, l: 20, s: 15, b: 10}
          - {r: 25, m: 25, l: 30, s: 8, b: 12}
        prompt: |
          A program executes this mix of RISC-V instructions. On average, how many register values does an instruction need to **read**?

          | Instruction | Share |
          |---|---|
          | `add` | @{r}% |
          | `addi` | @{m}% |
          | `lw` | @{l}% |
          | `sw` | @{s}% |
          | `beq` | @{b}% |
        choice:
          show: '@{fix(it, 2)}'
          right: {value: 1 + (r + s + b) / 100}
          wrong:
            - value: 1 + (r + b) / 100
              why: That gives a store one read. It needs both its base and the value to store.
            - value: 1 + (r + s + b + l) / 100
              why: That gives a load two reads, but one of its registers is the destination.
            - value: 2 + r / 100
              why: That counts every register named, including those that are only written.
        verify: near(100 * answer, [r, m, l, s, b] * [2, 1, 1, 2, 2])
        steps:
          - title: Count the sources of each instruction
            text: |
              An `add` and a `beq` read two operands, and a `sw` reads a base and a value. An `addi` and a `lw` read only one register.
          - title: Group the shares
            text: |
              Two reads are needed by $@{r} + @{s} + @{b} = @{r + s + b}$ of every 100 instructions, and one read by the other @{m + l}.
          - title: Average over the mix
            text: |
              Divide the total reads by the 100 instructions.
              $$\frac{2 \times @{r + s + b} + @{m + l}}{100} = @{fix(1 + (r + s + b) / 100, 2)}$$
        takeaway: A load and a store look alike in assembly, but the store reads one more register.
  - id: control-signals
    title: Control Signals
    cards:
      - title: Selects and enables
        text: |
          The **control unit** reads the opcode and sets these signals.

          | Signal | When it is 1 |
          |---|---|
          | `ALUSrc` | The ALU takes the immediate, not `rs2` |
          | `MemToReg` | Write-back takes memory's output, not the ALU's |
          | `RegWrite` | Register `rd` is written |
          | `MemWrite` | Data memory is written |
          | `Branch` | A zero ALU result selects the branch target |

          The first two steer **multiplexers**, which pass one of two inputs. An `add` sets `RegWrite` to 1 and all the others to 0.
        figures:
          - alt: A multiplexer passes rs2 to the ALU when ALUSrc is 0, and the immediate when it is 1.
            diagram: |
              height 120
              polygon 3,0 4,0.6 4,2.4 3,3 blue fill
              arrow 1,2.3 3,2.3
              arrow 1,0.7 3,0.7
              text 1,2.3 "rs2" left
              text 1,0.7 "imm" left
              text 3.4,2.2 "0"
              text 3.4,0.8 "1"
              arrow 4,1.5 6,1.5
              text 6,1.5 "ALU" right
              arrow 3.5,4 3.5,2.7 orange
              text 3.5,4 "ALUSrc" above
      - title: When a signal does not matter
        text: |
          If a multiplexer's output is never used, its select signal is a **don't care**. A write enable is different: whenever state must not change, it has to be 0.

          A fault can leave a signal **stuck** at 0 or 1. It harms only instructions that need the other value. With `MemWrite` stuck at 0, stores do nothing and everything else works. With it stuck at 1, stores work and everything else can corrupt memory.
    problems:
      - id: control-words
        title: Four settings of the control lines
        skill: 3
        prompt: |
          `ALUSrc` is 1 when the ALU takes the immediate, and `RegWrite` is 1 when a register is written. Branch targets have their own adder. Match each instruction to its settings.
        match:
          - left: '`sub`'
            right: '`ALUSrc=0`, `RegWrite=1`'
            why: It combines two registers and keeps the result.
          - left: '`lw`'
            right: '`ALUSrc=1`, `RegWrite=1`'
            why: It adds an offset to its base, and keeps the loaded word.
          - left: '`sw`'
            right: '`ALUSrc=1`, `RegWrite=0`'
            why: It adds an offset to its base, but changes only memory.
          - left: '`beq`'
            right: '`ALUSrc=0`, `RegWrite=0`'
            why: The ALU compares two registers, while the immediate goes to the target adder.
        steps:
          - title: Decide what the ALU's second input is
            text: |
              The load and the store add an offset, so they select the immediate. The `sub` and the `beq` both subtract a second register.
          - title: Decide which have a destination register
            text: |
              Only the `sub` and the load do, so only they enable the write.
          - title: Check the branch
            text: |
              A `beq` does contain an immediate, but the main ALU never sees it. Both of its signals are 0.
        takeaway: Set each control signal by asking what that one unit must do for the instruction.
      - id: dont-care
        title: A signal that may take either value
        skill: 3
        prompt: |
          The figure shows a datapath's write-back route. Which control signal could be either 0 or 1 during any `sw`, with no effect on the outcome?
        figures:
          - alt: A multiplexer steered by MemToReg picks the ALU result or the memory output. It feeds the register file, whose write is enabled by RegWrite.
            graph: |
              digraph {
                node [shape=box]; ranksep=0.25
                MemToReg [shape=plain, fontcolor=orange]; RegWrite [shape=plain, fontcolor=orange]
                ALU -> Mux [label=" 0"]; Memory -> Mux [label=" 1"]; Mux -> Registers
                {rank=same; MemToReg; Mux}
                {rank=same; RegWrite; Registers}
                MemToReg -> Mux [color=orange]; RegWrite -> Registers [color=orange]
              }
        choice:
          right: '`MemToReg`, which picks the write-back value'
          wrong:
            - text: '`RegWrite`, which enables the register write'
              why: A store has no destination, but some of its offset bits lie where `rd` would be. That register would be overwritten.
            - text: '`ALUSrc`, which picks the second input of the ALU'
              why: The address needs the offset, so this must select the immediate.
            - text: '`MemWrite`, which enables the memory write'
              why: With this at 0, nothing would be stored.
        steps:
          - title: Fix the signals that do the store's work
            text: |
              `ALUSrc` must be 1 to form the address, and `MemWrite` must be 1 to write there.
          - title: Fix the signal that prevents damage
            text: |
              No register may change, so `RegWrite` must be 0.
          - title: Look for an output that goes nowhere
            text: |
              With the write disabled, the register file ignores the multiplexer. So `MemToReg` makes no difference.
        takeaway: A select signal is a don't care when the write that it feeds is disabled.
      - id: stuck-select
        title: The instructions that a fault breaks
        skill: 4
        variants:
          - {sg: ALUSrc, v: 0, key: mem, does: 'the ALU always takes a second register'}
          - {sg: ALUSrc, v: 1, key: reg, does: 'the ALU always takes the immediate'}
          - {sg: RegWrite, v: 0, key: wr, does: 'no register is ever written'}
          - {sg: RegWrite, v: 1, key: nowr, does: 'a register is written in every cycle'}
        prompt: |
          A single-cycle processor runs `add`, `lw`, `sw` and `beq`. `ALUSrc` is 1 to give the ALU the immediate, and `RegWrite` is 1 to write a register. The ALU does the branch comparison. If `@{sg}` is stuck at @{v}, which instructions can go wrong?
        choice:
          pick: key
          options:
            - id: mem
              text: '`lw` and `sw`'
              why: Those are the two that need `ALUSrc` to be 1, which this fault still allows.
            - id: reg
              text: '`add` and `beq`'
              why: Those are the two that need `ALUSrc` to be 0, which this fault still allows.
            - id: wr
              text: '`add` and `lw`'
              why: Those are the two that need `RegWrite` to be 1, which this fault still allows.
            - id: nowr
              text: '`sw` and `beq`'
              why: Those are the two that need `RegWrite` to be 0, which this fault still allows.
        run:
          python: |
            table = {"add": (0, 1), "lw": (1, 1), "sw": (1, 0), "beq": (0, 0)}
            for name, row in table.items():
                if row[["ALUSrc", "RegWrite"].index("@{sg}")] != @{v}: print(name)
        steps:
          - title: Say what the faulty hardware does
            text: |
              With `@{sg}` held at @{v}, @{does}.
          - title: List the value that each instruction needs
            text: |
              @{sg == "ALUSrc" ? "Loads and stores need 1, to add their offset. Adds and branches need 0, to work on two registers." : "Adds and loads need 1, to keep their result. Stores and branches need 0, or they overwrite a register."}
          - title: Keep those that need the other value
            text: |
              @{key == "mem" ? "Loads and stores get the wrong address." : key == "reg" ? "Adds and branches get the wrong second operand." : key == "wr" ? "Adds and loads lose their results." : "Stores and branches damage whichever register their offset bits happen to name."} The other two wanted @{v} anyway.
        takeaway: A stuck signal breaks exactly those instructions that need its opposite value.
      - id: faulty-load-result
        title: Running code on a faulty datapath
        skill: 4
        kind: chain
        variants:
          - {B: 200, o: 8, w: 35}
          - {B: 120, o: 12, w: 50}
          - {B: 400, o: 20, w: 9}
        prompt: |
          `MemToReg` selects the write-back value: 0 for the ALU's result and 1 for memory's output. It is stuck at 0. Register `x10` holds @{B}, and the word at address @{B + o} is @{w}. What does `x6` hold after this code?

          ```
          lw  x5, @{o}(x10)
          add x6, x5, x10
          ```
        number:
          answer: 2 * B + o
          slips:
            - value: B + w
              why: That is the result on working hardware. Here the loaded word never reaches `x5`.
            - value: B
              why: That writes 0 to `x5`. It is the select line that is 0, not the data.
        run:
          python: |
            back = lambda alu, mem: [alu, mem][0]
            x5 = back(@{B} + @{o}, @{w})
            print(back(x5 + @{B}, None))
        steps:
          - title: Find both inputs of the multiplexer during the load
            text: |
              The ALU offers the address, $@{B} + @{o} = @{B + o}$, and memory offers @{w}.
          - title: Apply the fault
            text: |
              The multiplexer passes the ALU's value, so `x5` gets @{B + o}. The load has acted like an `addi`.
          - title: Run the next instruction
            text: |
              An `add` wants the ALU's result anyway, so it works on the bad value: $@{B + o} + @{B} = @{2 * B + o}$.
        takeaway: A stuck select line delivers the multiplexer's other input, and later instructions spread the error.
      - id: new-instruction
        title: Control for a new instruction
        skill: 3
        kind: chain
        prompt: |
          A designer gives a new opcode these settings on the usual single-cycle datapath. The ALU adds, and the data memory is read. What does the instruction do?

          | Signal | Value | 1 means |
          |---|---|---|
          | `ALUSrc` | 0 | Use `imm` |
          | `MemToReg` | 1 | Use memory |
          | `RegWrite` | 1 | Write `rd` |
          | `MemWrite` | 0 | Store |
        choice:
          right: '`rd = Mem[rs1 + rs2]`'
          wrong:
            - text: '`rd = Mem[rs1 + imm]`'
              why: That is an ordinary load, which needs `ALUSrc` to be 1.
            - text: '`rd = Mem[rs1] + rs2`'
              why: The ALU comes before the data memory, so it cannot add to the loaded word.
            - text: '`Mem[rs1 + rs2] = rd`'
              why: Memory cannot change while `MemWrite` is 0.
        run:
          python: |
            alu = "rs1 + " + ["rs2", "imm"][0]
            print("rd = " + [alu, "Mem[" + alu + "]"][1])
        steps:
          - title: Follow the values into the ALU
            text: |
              With `ALUSrc` at 0, its second input is a register. It outputs `rs1 + rs2`.
          - title: Follow the ALU's output
            text: |
              That wire is the data memory's address, so the memory outputs `Mem[rs1 + rs2]`.
          - title: See what is written
            text: |
              `MemToReg` picks that word, and `RegWrite` puts it in `rd`. This is a load with its offset in a register.
        takeaway: New control settings can make a new instruction, but only along paths that the datapath already has.
  - id: setting-the-clock
    title: Setting the Clock
    cards:
      - title: One cycle must fit the slowest instruction
        text: |
          A **single-cycle** processor finishes every instruction in one clock period. Add the delays along each instruction's path. The longest, the **critical path**, sets the period for all.

          | Kind | After fetch, register read and ALU |
          |---|---|
          | Branch | Nothing |
          | Arithmetic | Register write |
          | Store | Data memory |
          | Load | Data memory, register write |

          If each unit takes 100 picoseconds (ps), a load needs 500 ps, so a branch gets 500 ps too. Where two paths run side by side, only the slower one counts.
      - title: Shorter cycles, but more of them
        text: |
          A **multicycle** processor does one step in each cycle, so its period need only fit the slowest **step**. An instruction takes just the steps that it needs: 3 for a branch, 4 for arithmetic or a store, and 5 for a load.

          Its average time per instruction is the CPI times the period. With half loads and half branches, the CPI is 4. At 120 ps a cycle, that averages 480 ps. Uneven steps waste time, since a quick step still takes a whole cycle.
    problems:
      - id: single-cycle-period
        title: The idle part of a long cycle
        skill: 5
        variants:
          - {F: 220, R: 90, A: 160, M: 260, W: 70}
          - {F: 180, R: 80, A: 140, M: 240, W: 60}
          - {F: 250, R: 120, A: 190, M: 300, W: 90}
        prompt: |
          The chart gives the delays of a single-cycle processor's instruction fetch, register read, ALU, data memory and register write. It runs `add`, `lw`, `sw` and `beq`. Ignoring other delays, how long does an `add` sit finished before its clock cycle ends, at the fastest safe clock?
        figures:
          - alt: Fetch takes @{F} ps, register read @{R}, the ALU @{A}, data memory @{M} and register write @{W}.
            plot: |
              categories "Fetch" "Read" "ALU" "Mem" "Write"
              y 0..350 "Delay (ps)" step=100
              axes height=130
              bars @{F} @{R} @{A} @{M} @{W} values
        number:
          answer: M
          unit: ps
          slips:
            - value: '0'
              why: That fits the clock to the `add`. One fixed period must also fit a load.
            - value: M - W
              why: That fits the clock to a store. A load also writes a register, so it is longer.
            - value: F + R + A + W
              why: That is how long the `add` works, not how long it waits.
        verify: T = [[1, 1, 1, 0, 1], [1, 1, 1, 1, 1], [1, 1, 1, 1, 0], [1, 1, 1, 0, 0]] * [F, R, A, M, W]; answer == max(T) - T[1]
        steps:
          - title: Find the instruction that sets the period
            text: |
              Only a load passes through all five units, so the period is their sum, @{F + R + A + M + W} ps.
          - title: Time the add
            text: |
              It skips the data memory.
              $$@{F} + @{R} + @{A} + @{W} = @{F + R + A + W}\ \text{ps}$$
          - title: Find the unused part of the cycle
            text: |
              The clock cannot tick early, so $@{F + R + A + M + W} - @{F + R + A + W} = @{M}$ ps go to waste.
        takeaway: In a single-cycle processor, every instruction takes as long as the slowest one.
      - id: multicycle-time
        title: A short program on a multicycle processor
        skill: 6
        variants:
          - {l: 20, s: 10, r: 50, b: 30, T: 250}
          - {l: 40, s: 20, r: 30, b: 10, T: 200}
          - {l: 15, s: 5, r: 40, b: 20, T: 400}
        let:
          C: 5 * l + 4 * (s + r) + 3 * b
        prompt: |
          A multicycle processor has a @{T} ps clock period. It spends one cycle on each step that an instruction needs, out of fetch, register read, ALU, data memory and register write. A branch finishes in its ALU step. How long does it take to execute @{l} loads, @{s} stores, @{r} adds and @{b} branches?
        number:
          answer: C * T / 1000
          unit: ns
          slips:
            - value: (l + s + r + b) * T / 1000
              why: That gives each instruction one cycle, but a cycle here is only one step.
            - value: 5 * (l + s + r + b) * T / 1000
              why: That gives every instruction five steps. Only loads need them all.
        verify: near(1000 * answer / T, 3 * (l + s + r + b) + (l + s) + (l + r))
        steps:
          - title: Count the steps of each kind
            text: |
              A load needs all 5. A store skips the register write and an add skips memory, so each needs 4. A branch needs 3.
          - title: Total the cycles
            text: |
              The stores and adds together number @{s + r}.
              $$@{l} \times 5 + @{s + r} \times 4 + @{b} \times 3 = @{C}$$
          - title: Convert to time
            text: |
              Each cycle is @{T / 1000} ns, so the program takes $@{C} \times @{T / 1000} = @{C * T / 1000}$ ns.
        takeaway: A multicycle processor charges each instruction only for the steps that it uses.
      - id: parallel-paths
        title: Two paths to the next PC
        skill: 5
        variants:
          - {F: 200, R: 110, A: 150, G: 40, D: 130, X: 30}
          - {F: 240, R: 100, A: 180, G: 60, D: 150, X: 20}
          - {F: 180, R: 90, A: 140, G: 50, D: 120, X: 25}
        prompt: |
          The figure shows the units that a branch uses, with their delays in picoseconds. How long after the fetch begins is the multiplexer's output sure to be correct?
        figures:
          - alt: Fetch (@{F}) feeds two paths. One is registers (@{R}) and then the ALU (@{A}). The other is the immediate (@{G}) and then an adder (@{D}). Both end at a multiplexer (@{X}).
            graph: |
              digraph {
                node [shape=box]; ranksep=0.2
                "Fetch @{F}" -> "Registers @{R}" -> "ALU @{A}" -> "Mux @{X}"
                "Fetch @{F}" -> "Immediate @{G}" -> "Adder @{D}" -> "Mux @{X}"
              }
        choice:
          show: '@{it} ps'
          right: {value: F + R + A + X}
          wrong:
            - value: F + R + A + G + D + X
              why: That adds every unit, but the two paths work at the same time.
            - value: F + G + D + X
              why: The target is ready by then, but the comparison that selects it is not.
            - value: F
              why: That is the slowest single unit. Units in a chain must wait for each other.
        verify: answer - X == max(F + R + A, F + G + D)
        steps:
          - title: Time the comparison
            text: |
              The ALU's verdict is ready after $@{F} + @{R} + @{A} = @{F + R + A}$ ps.
          - title: Time the target address
            text: |
              It is computed alongside, and is ready after $@{F} + @{G} + @{D} = @{F + G + D}$ ps.
          - title: Start the multiplexer from the later input
            text: |
              It needs both, so its output settles at $@{F + R + A} + @{X} = @{F + R + A + X}$ ps.
        takeaway: Add delays along a path, and take the maximum where paths meet.
      - id: add-a-multiplier
        title: The price of a slow new instruction
        skill: 5
        kind: chain
        variants:
          - {X: 650, p: 10}
          - {X: 500, p: 20}
          - {X: 800, p: 25}
        let:
          T: 400 + X
        prompt: |
          A single-cycle processor takes 200 ps to fetch, 100 ps to read registers, 150 ps in the ALU, 250 ps in data memory and 100 ps to write a register. Loads use all five.

          A new `mul` instruction uses a @{X} ps multiplier in place of the ALU, and no data memory. It cuts a program's instruction count by @{p}%. With each design at its fastest clock, what is the speedup (old time over new)?
        number:
          answer: 800 / (T * (1 - p / 100))
          decimals: 2
          slips:
            - value: 1 / (1 - p / 100)
              why: That keeps the old clock, which is too short for the multiply.
            - value: 800 / ((T + 250) * (1 - p / 100))
              why: That puts the multiplier and the data memory on one path, but no instruction uses both.
        verify: near(answer * (100 - p) * max(200 + 100 + X + 100, 800), 100 * (200 + 100 + 150 + 250 + 100))
        steps:
          - title: Find the critical path before and after
            text: |
              A load takes 800 ps. A multiply takes $200 + 100 + @{X} + 100 = @{T}$ ps, so it now sets the period for every instruction.
          - title: Time the same work on both designs
            text: |
              Take 100 old instructions, which need 80,000 ps. They become @{100 - p}, which need $@{100 - p} \times @{T} = @{commas((100 - p) * T)}$ ps.
          - title: Compare the times
            text: |
              The new design is @{(100 - p) * T > 80000 ? "slower, despite its shorter program" : "faster, but by less than its shorter program suggests"}.
              $$\frac{80{,}000}{@{commas((100 - p) * T)}} \approx @{fix(80000 / ((100 - p) * T), 2)}$$
        takeaway: One slow instruction lengthens the cycle of every instruction in a single-cycle design.
      - id: single-against-multi
        title: Does the multicycle design win
        skill: 6
        kind: chain
        variants:
          - {F: 200, R: 100, A: 150, M: 250, W: 100, l: 30, b: 10}
          - {F: 200, R: 180, A: 200, M: 200, W: 170, l: 15, b: 25}
          - {F: 220, R: 150, A: 200, M: 240, W: 120, l: 25, b: 15}
        let:
          S: F + R + A + M + W
          c: (400 + l - b) / 100
        prompt: |
          The chart gives the delays of a datapath's five steps. A program is @{l}% loads, which use all five, and @{b}% branches, which use three. The rest use four. What is the speedup of a multicycle design, with one step per cycle, over a single-cycle design? Ignore other delays. A value below 1 means slower.
        figures:
          - alt: The five steps take @{F}, @{R}, @{A}, @{M} and @{W} ps.
            plot: |
              categories "Fetch" "Read" "ALU" "Mem" "Write"
              y 0..300 "Delay (ps)" step=100
              axes height=130
              bars @{F} @{R} @{A} @{M} @{W} values
        number:
          answer: S / (c * M)
          decimals: 2
          slips:
            - value: S / M
              why: That compares only the clock periods. The multicycle design needs several cycles for each instruction.
            - value: 5 / c
              why: That makes the short cycle a fifth of the long one, but it must fit the slowest step.
        verify: near(answer * (5 * l + 3 * b + 4 * (100 - l - b)) * max(F, R, A, M, W), 100 * sum([F, R, A, M, W]))
        steps:
          - title: Find each design's clock period
            text: |
              The single cycle must fit all five steps, or @{S} ps. The multicycle period must fit only the slowest, @{M} ps.
          - title: Find the multicycle CPI
            text: |
              Of 100 instructions, loads take @{5 * l} cycles, branches @{3 * b} and the rest @{4 * (100 - l - b)}. That is @{400 + l - b} cycles, for a CPI of @{c}.
          - title: Compare the times per instruction
            text: |
              The multicycle design averages $@{c} \times @{M} = @{round(c * M, 4)}$ ps.
              $$\frac{@{S}}{@{round(c * M, 4)}} \approx @{fix(S / (c * M), 2)}$$
        takeaway: A multicycle design wins only if the steps that it skips outweigh the time lost to uneven steps.
