skills:
  - Follow the contents of shift registers and their counters
  - Find a counter's cycle, modulus and output frequency
  - Trace Moore and Mealy machines
  - Design the states that detect a bit pattern
  - Merge equivalent states
  - Turn an encoded state table into flip-flops and equations
lessons:
  - id: registers-and-counters
    title: Registers and Counters
    cards:
      - title: Passing bits along
        text: |
          A **shift register** is a chain of flip-flops on one clock. At each edge, every stage takes its neighbor's old value, and the first takes the serial input. Shifting a 1 into `001` from the left gives `100`.

          Feed the last of $n$ stages back to the input and you have a **ring counter**, where a single 1 circles through $n$ states. Feed back its **complement** and you have a **Johnson counter**, which fills with ones and then with zeros, for $2n$ states.
        figures:
          - alt: Three D flip-flops share a clock. The serial input drives the first, and each output Q drives the next D.
            circuit: |
              box 0.25,0 1,1
              box 1.5,0 2.25,1
              box 2.75,0 3.5,1
              pin 0.25,0.25 D
              pin 1,0.25 Q
              pin 1.5,0.25 D
              pin 2.25,0.25 Q
              pin 2.75,0.25 D
              pin 3.5,0.25 Q
              pin 0.25,0.75 [clock]
              pin 1.5,0.75 [clock]
              pin 2.75,0.75 [clock]
              wire 0,0.25 0.25,0.25
              label 0,0.25 In
              wire 1,0.25 1.5,0.25
              wire 2.25,0.25 2.75,0.25
              wire 3.5,0.25 3.75,0.25
              terminal 3.75,0.25
              wire 0.25,0.75 0,0.75 0,1.5 2.5,1.5 2.5,0.75 2.75,0.75
              wire 1.25,1.5 1.25,0.75 1.5,0.75
              wire 1.25,1.5 1.25,1.75
              label 1.25,1.75 CLK
      - title: Counters divide frequency
        text: |
          A counter's **modulus** is the number of states in its repeating cycle. An $n$-bit binary counter has modulus $2^n$. A signal that pulses once in each cycle, such as its top bit, has the clock's frequency divided by the modulus. So a 2-bit counter turns 100 kHz into 25 kHz.

          For an unfamiliar counter, work out one state after another until a state comes back. Any states passed on the way into the loop are not part of the cycle.
      - title: Cutting a count short
        text: |
          A gate can watch for one count and clear the counter to zero. Suppose that it detects the count 3.

          With a **synchronous** clear, the counter stays at 3 until the next clock edge. It runs 0, 1, 2, 3, so its modulus is 4.

          With an **asynchronous** clear, the 3 wipes itself out within nanoseconds, and that clock period is spent at 0. The counter runs 0, 1, 2, so its modulus is 3.
    problems:
      - id: three-shifts
        title: A register after three clocks
        skill: 1
        variants:
          - {s: 10, b: [1, 1, 0]}
          - {s: 7, b: [1, 0, 0]}
          - {s: 6, b: [0, 1, 1]}
        let:
          s1: 8 * b[1] + floor(s / 2)
          s2: 8 * b[2] + floor(s1 / 2)
          s3: 8 * b[3] + floor(s2 / 2)
        prompt: |
          A 4-bit register holds `@{bin(s, 4)}`. At each clock edge it shifts right, and a serial bit enters on the left. The serial bits at the next three edges are @{b}, in that order. What does it hold afterward?
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: s3}
          wrong:
            - value: b * [8, 4, 2] + floor(s / 8)
              why: That writes the new bits in their order of arrival. The earliest has been pushed farthest to the right.
            - value: 8 * mod(s, 2) + b * [4, 2, 1]
              why: That shifts left, with the new bits entering on the right.
            - value: s2
              why: That is one shift short. The first serial bit is already inside after the first edge.
        run:
          python: |
            word = format(@{s}, "04b")
            for bit in @{b}:
                word = str(bit) + word[:3]
            print(word)
        steps:
          - title: Make one shift
            text: |
              The rightmost bit is lost, the other three move right, and a @{b[1]} enters. So `@{bin(s, 4)}` becomes `@{bin(s1, 4)}`.
          - title: Repeat for the other two edges
            text: |
              Shifting in a @{b[2]} gives `@{bin(s2, 4)}`, and then shifting in a @{b[3]} gives `@{bin(s3, 4)}`.
          - title: Check where each bit ended up
            text: |
              The newest serial bit is on the left. The only survivor of the old word is its leftmost bit, @{floor(s / 8)}, which is now on the right.
        takeaway: In a shift register, the bit that entered first has traveled farthest.
      - id: johnson-sequence
        title: The next five states
        skill: 1
        prompt: |
          A 4-bit Johnson counter shifts right, and the complement of its rightmost bit enters on the left. It now holds `1100`. Put its next five states in order.
        order:
          - text: '`1110`'
            why: The state `1100` ends in 0, so a 1 enters.
          - text: '`1111`'
            why: The state `1110` still ends in 0, so another 1 enters.
          - text: '`0111`'
            why: A 1 has reached the right end, so a 0 enters.
          - text: '`0011`'
            why: The state `0111` ends in 1, so a second 0 enters.
          - text: '`0001`'
            why: The state `0011` ends in 1, so a third 0 enters.
        run:
          python: |
            s = 12
            for _ in range(5):
                s = s >> 1 | (~s & 1) << 3
                print(format(s, "04b"))
        steps:
          - title: Look at the bit that is fed back
            text: |
              While the rightmost bit is 0, ones enter. That takes `1100` to `1110` and then to `1111`.
          - title: See when the feedback changes
            text: |
              Now the rightmost bit is 1, so zeros enter, giving `0111`, `0011` and `0001`.
          - title: Check that the cycle closes
            text: |
              Three more edges give `0000`, `1000` and `1100`. That makes eight states, twice the number of flip-flops.
        takeaway: A Johnson counter fills with ones and then with zeros, changing one bit at each edge.
      - id: two-dividers
        title: Two counters in a row
        skill: 2
        kind: chain
        variants:
          - {f: 960, n: 3, m: 5}
          - {f: 1920, n: 4, m: 3}
          - {f: 4800, n: 5, m: 3}
        let:
          mid: f / 2^n
        prompt: |
          A @{f} kHz clock drives a @{n}-bit binary counter. That counter's most significant bit is the clock for a Johnson counter with @{m} flip-flops, which starts at all zeros. What is the frequency at any one output of the Johnson counter?
        number:
          answer: mid / (2 * m)
          unit: kHz
          slips:
            - value: mid / m
              why: That gives the second counter @{m} states, like a plain ring. Inverted feedback makes the cycle twice as long.
            - value: mid / 2^m
              why: That treats the second counter as binary. A Johnson counter uses only @{2 * m} of its @{2^m} patterns.
        run:
          python: |
            count, ring, pulses = 0, [0] * @{m}, 0
            for _ in range(@{f}):
                count = (count + 1) % 2 ** @{n}
                if count == 2 ** (@{n} - 1):
                    ring = [1 - ring[-1]] + ring[:-1]
                    pulses += ring[:2] == [1, 0]
            print(pulses)
        steps:
          - title: Find the frequency between the counters
            text: |
              The top bit of the binary counter completes one cycle in $2^@{n} = @{2^n}$ clock periods.
              $$\frac{@{f}}{@{2^n}} = @{mid}\ \text{kHz}$$
          - title: Find the second counter's modulus
            text: |
              It takes @{m} edges to fill with ones and @{m} more to empty, so it has @{2 * m} states. Each output goes high once in that cycle.
          - title: Divide again
            text: |
              The Johnson counter is clocked by the slower signal.
              $$\frac{@{mid}}{@{2 * m}} = @{mid / (2 * m)}\ \text{kHz}$$
        takeaway: Counters in a chain divide the frequency by the product of their moduli.
      - id: cleared-counter
        title: A counter that clears itself
        skill: 2
        kind: chain
        variants:
          - {hi: 3, lo: 1, mode: asynchronous}
          - {hi: 3, lo: 2, mode: synchronous}
          - {hi: 2, lo: 0, mode: synchronous}
        let:
          N: 2^hi + 2^lo
          M: 'mode == "synchronous" ? N + 1 : N'
        prompt: |
          A 4-bit binary up counter has the outputs $Q_3$ to $Q_0$, with $Q_0$ the least significant. Two of them drive its active-high **@{mode}** clear, as shown. It starts at zero. How many clock periods does one full cycle take?
        figures:
          - alt: The counter's outputs Q@{hi} and Q@{lo} feed an AND gate, whose output returns to the counter's clear input.
            circuit: |
              box 0.5,0 2,1.5
              pin 0.5,0.5 [clock]
              wire 0.25,0.5 0.5,0.5
              label 0.25,0.5 CLK
              pin 2,0.25 Q@{hi}
              pin 2,0.75 Q@{lo}
              pin 1.25,1.5 CLR
              wire 2,0.25 2.5,0.25
              wire 2,0.75 2.5,0.75
              AND 2.5,0.5
              wire 3.5,0.5 3.5,2 1.25,2 1.25,1.5
        number:
          answer: M
          slips:
            - value: 2 * N + 1 - M
              why: '@{mode == "synchronous" ? "That leaves out the detected count. A synchronous clear waits for the next edge, so that count lasts a full period." : "That gives the detected count a period of its own. An asynchronous clear removes it almost at once."}'
            - value: '16'
              why: That is the counter's natural cycle. The gate clears it before it gets that far.
        run:
          python: |
            hit = lambda q: q >> @{hi} & q >> @{lo} & 1
            q = edges = 0
            while q or not edges:
                edges += 1
                q = 0 if hit(q) else q + 1
                if "@{mode}" == "asynchronous" and hit(q):
                    q = 0
            print(edges)
        steps:
          - title: Find the first count that turns the gate on
            text: |
              Counting up, $Q_{@{hi}}$ and $Q_{@{lo}}$ are first both 1 at `@{bin(N, 4)}`, which is $@{2^hi} + @{2^lo} = @{N}$.
          - title: Decide how long that count survives
            text: |
              @{mode == "synchronous" ? "The clear acts only at the next clock edge, so this count lasts a whole period like any other." : "The clear acts at once, so this count is only a brief glitch, and the rest of that period is spent at zero."}
          - title: Count the states that fill a period
            text: |
              They run from 0 to @{M - 1}. Including the zero, one cycle takes @{M} periods.
        takeaway: A synchronous clear keeps the detected count in the cycle, and an asynchronous clear drops it.
      - id: find-the-loop
        title: The cycle of an unfamiliar counter
        skill: 2
        kind: chain
        variants:
          - {eq: (Q_2Q_1)', code: not (q2 and q1), rule: 0 only when the left two bits are both 1, lead: '000', loop: '001, 011, 111, 110, 100', back: '001', M: 5, V: 6}
          - {eq: (Q_1Q_0)', code: not (q1 and q0), rule: 0 only when the right two bits are both 1, lead: '000, 001', loop: '011, 110, 101', back: '011', M: 3, V: 5}
          - {eq: (Q_2 + Q_0)', code: not (q2 or q0), rule: 1 only when the outer two bits are both 0, lead: '000, 001', loop: '010, 101', back: '010', M: 2, V: 4}
        prompt: |
          Three D flip-flops share a clock and start with $Q_2Q_1Q_0$ at `000`. A prime means NOT, and their inputs are
          $$\begin{aligned} D_2 &= Q_1 \\ D_1 &= Q_0 \\ D_0 &= @{eq} \end{aligned}$$
          After the circuit has run for a while, how many states are in its repeating cycle?
        number:
          answer: M
          slips:
            - value: V
              why: That counts every state visited, but the circuit never returns to `000`. Only the loop repeats.
            - value: '8'
              why: Three flip-flops have eight possible states, but this logic does not visit them all.
        run:
          python: |
            seen, state = [], (0, 0, 0)
            while state not in seen:
                seen.append(state)
                q2, q1, q0 = state
                state = (q1, q0, int(@{code}))
            print(len(seen) - seen.index(state))
        steps:
          - title: Put the equations into words
            text: |
              At each edge, the word shifts left and a new bit enters on the right. That bit is @{rule} before the edge.
          - title: Step until a state comes back
            text: |
              The states are `@{lead}`, then `@{loop}`. The next one is `@{back}`, which has appeared before.
          - title: Separate the loop from the way in
            text: |
              From `@{back}` onward, the same @{M} states repeat forever. The circuit passes through `@{lead}` only once.
        takeaway: A counter's modulus is the length of its loop, which need not include the starting state.
  - id: state-diagrams
    title: State Diagrams
    cards:
      - title: Moore machines
        text: |
          A **state diagram** has a circle for each state. At each clock edge, the machine follows the arrow labeled with its input. In a **Moore machine** the output depends only on the state, so it is written inside the circle, after the name.

          This machine starts in E. The inputs 1, 0, 1 take it to O, O and E, so its outputs after those edges are 1, 1, 0. It reports whether it has seen an odd number of ones.
        figures:
          - alt: State E has output 0 and state O has output 1. An input of 1 moves to the other state, and a 0 stays. The machine starts in E.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                start [shape=point]; E [label="E/0"]; O [label="O/1"]
                start -> E; E -> E [label=0]; O -> O [label=0]
                E -> O [label=1]; O -> E [label=1]
              }
      - title: Mealy machines
        text: |
          In a **Mealy machine** the output depends on the state **and** the present input, so it is written on the arrows. The label 1/0 means "if the input is 1, output 0 and go this way."

          This machine starts in L. For the inputs 1, 1, 0, 1 it outputs 1, 0, 0, 1, marking each place where a run of ones begins. In either kind of machine, the state is all that is remembered of the past.
        figures:
          - alt: From L, input 0 stays with output 0, and input 1 goes to H with output 1. From H, input 1 stays with output 0, and input 0 goes to L with output 0.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                start [shape=point]
                start -> L; L -> L [label="0/0"]; H -> H [label="1/0"]
                L -> H [label="1/1"]; H -> L [label="0/0"]
              }
      - title: States that track a pattern
        text: |
          In a pattern detector, each state records how much of the pattern has just been seen. To place an arrow, add the new bit to that part. Then find the **longest ending** of the result that is also a **beginning** of the pattern.

          A detector for `001` that has seen `00` and gets another 0 still has a useful `00`, so it stays where it is. If matches may **overlap**, the same rule applies after a complete match.
    problems:
      - id: trace-a-moore-machine
        title: Five steps through a diagram
        skill: 3
        variants:
          - {X: [1, 1, 0, 1, 0], path: 'B, C, B, C, B', z: [0, 1, 0, 1, 0], home: [0, 1, 0, 0, 0]}
          - {X: [0, 1, 1, 0, 1], path: 'A, B, C, B, C', z: [0, 0, 1, 0, 1], home: [0, 0, 1, 0, 0]}
          - {X: [1, 1, 1, 0, 1], path: 'B, C, C, B, C', z: [0, 1, 1, 0, 1], home: [0, 1, 1, 0, 0]}
        prompt: |
          This Moore machine starts in A, and each circle shows a state and its output. The inputs at five clock edges are @{X}. What is the output just **after** each edge?
        figures:
          - alt: States A and B output 0, and C outputs 1. On input 1, A goes to B, B goes to C and C stays. On input 0, C goes to B, B goes to A and A stays.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                start [shape=point]; A [label="A/0"]; B [label="B/0"]; C [label="C/1"]
                start -> A; A -> A [label=0]; A -> B [label=1]
                B -> A [label=0]; B -> C [label=1]
                C -> B [label=0]; C -> C [label=1]
              }
        choice:
          show: '@{it}'
          right: {value: z}
          wrong:
            - value: concat([0], z[1:4])
              why: That gives the output of the state being left at each edge, so it runs one step late.
            - value: home
              why: That sends every 0 back to A. From C, a 0 leads only as far as B.
            - value: sign(cumsum(z))
              why: That stays in C once it gets there. The loop on C applies only to an input of 1.
        verify: level(k) = iterate(g(s, j) = min(2, max(0, s + 2 * X[j] - 1)), 0, k); countOf(f(k) = answer[k] == floor(level(k) / 2), 1, 5) == 5
        steps:
          - title: Follow one arrow for each input
            text: |
              Starting from A, the inputs @{X} lead to the states @{path}.
          - title: Read the output of each state reached
            text: |
              Only C has an output of 1, so the outputs are @{z}.
          - title: Check against the machine's overall behavior
            text: |
              Each 1 moves a step toward C and each 0 a step toward A. So after a single 0 from C, one 1 is enough to turn the output on again.
        takeaway: For a Moore machine, list the states first and then read off their outputs.
      - id: after-a-match
        title: The arrow out of the last state
        skill: 4
        variants:
          - {pat: '1101', b: 1, key: s2, k: 2, ends: '1011, 011, 11, 1', starts: '1101, 110, 11, 1'}
          - {pat: '1010', b: 1, key: s3, k: 3, ends: '0101, 101, 01, 1', starts: '1010, 101, 10, 1'}
          - {pat: '1001', b: 1, key: s1, k: 1, ends: '0011, 011, 11, 1', starts: '1001, 100, 10, 1'}
        prompt: |
          A Moore machine detects the pattern `@{pat}`, leftmost bit first, and matches may overlap. It is in state $S_k$ when its latest $k$ inputs are the first $k$ bits of the pattern, with $k$ as large as possible.

          It has just reached $S_4$. Where must it go if the next input is @{b}?
        choice:
          pick: key
          options:
            - id: s0
              text: To $S_0$
              why: That starts again with nothing, but the new 1 alone is already the first bit of the pattern.
            - id: s1
              text: To $S_1$
              why: That keeps only the new bit, as if matches could not overlap. The end of the last match can be used again.
            - id: s2
              text: To $S_2$
              why: That needs the latest two inputs to be the pattern's first two bits, `10`, but the latest input is a 1.
            - id: s3
              text: To $S_3$
              why: That just steps back one state. The latest three inputs are `011`, which is not how the pattern begins.
        run:
          python: print("s%d" % max(k for k in range(5) if "@{pat}@{b}".endswith("@{pat}"[:k])))
        steps:
          - title: Write out the recent inputs
            text: |
              Being in $S_4$ means that the last four inputs were `@{pat}`. With the new bit, the stream ends in `@{pat}@{b}`.
          - title: Set its endings beside the pattern's beginnings
            text: |
              From four bits down to one, the endings are `@{ends}`. The beginnings of the same lengths are `@{starts}`.
          - title: Keep the longest that agrees
            text: |
              The first agreement is at a length of @{k}, so the arrow goes to $S_{@{k}}$.
        takeaway: A detector moves to the longest ending of its input that could still grow into the pattern.
      - id: serial-mealy-machine
        title: A number sent through a machine
        skill: 3
        kind: chain
        variants:
          - {n: 20, wrongway: 27}
          - {n: 26, wrongway: 21}
          - {n: 10, wrongway: 13}
        let:
          ins: map(0:5, f(k) = mod(floor(n / 2^k), 2))
          outs: map(0:5, f(k) = mod(floor((64 - n) / 2^k), 2))
        prompt: |
          This Mealy machine starts in A, and its arrows are labeled input/output. The word `@{bin(n, 6)}` is fed in one bit at a time, **rightmost bit first**. Each output bit takes the place of the input bit that produced it. What is the new word's value as an unsigned decimal number?
        figures:
          - alt: In A, input 0 gives output 0 and stays, while input 1 gives output 1 and moves to B. In B, input 0 gives 1 and input 1 gives 0, and the machine stays in B.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                start [shape=point]
                start -> A; A -> A [label="0/0"]; A -> B [label="1/1"]
                B -> B [label="0/1\n1/0"]
              }
        number:
          answer: 64 - n
          slips:
            - value: wrongway
              why: That feeds the leftmost bit first, so the machine changes state at the wrong 1.
            - value: 63 - n
              why: That inverts every bit. In state A, the machine copies its input, including the first 1.
            - value: outs * [32, 16, 8, 4, 2, 1]
              why: That writes the outputs from left to right as they appear. The first output belongs on the right.
        run:
          python: |
            arrows = dict(A0="0A", A1="1B", B0="1B", B1="0B")
            state, word = "A", ""
            for bit in reversed(format(@{n}, "06b")):
                out, state = arrows[state + bit]
                word = out + word
            print(int(word, 2))
        steps:
          - title: List the bits in the order that they arrive
            text: |
              Reading `@{bin(n, 6)}` from the right gives @{ins}.
          - title: Read an output from each arrow taken
            text: |
              In A the machine copies its input, up to and including the first 1. That moves it to B, where it inverts all the rest. The outputs are @{outs}.
          - title: Rebuild the word
            text: |
              The first output goes on the right, so the word is `@{bin(64 - n, 6)}`, or @{64 - n}. Since $@{n} + @{64 - n} = 64$, the machine has formed the 6-bit two's complement of its input.
        takeaway: A Mealy output comes from the arrow being taken, not from the state that it leads to.
      - id: choose-the-detector
        title: Four candidate detectors
        skill: 4
        kind: chain
        prompt: |
          Each Mealy machine starts in A, and its arrows are labeled input/output. Which one outputs 1 exactly when its latest three inputs are `101`, including matches that overlap?
        figures:
          - alt: Machine W. A stays on 0 and goes to B on 1. B stays on 1 and goes to C on 0. C goes to A on either input. Only the input 1 in C gives output 1.
            graph: |
              digraph {
                label="Machine W"; labelloc=t; rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                A -> A [label="0/0"]; A -> B [label="1/0"]
                B -> B [label="1/0"]; B -> C [label="0/0"]
                C -> A [label="0/0, 1/1"]
              }
          - alt: Machine X. A stays on 0 and goes to B on 1. B goes to A on 1 and to C on 0. C goes to A on 0 and to B on 1. Only the input 1 in C gives output 1.
            graph: |
              digraph {
                label="Machine X"; labelloc=t; rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                A -> A [label="0/0"]; A -> B [label="1/0"]
                B -> A [label="1/0"]; B -> C [label="0/0"]
                C -> A [label="0/0"]; C -> B [label="1/1"]
              }
          - alt: Machine Y. A stays on 0 and goes to B on 1. B stays on 1 and goes to C on 0. C goes to A on 0 and to B on 1. Only the input 1 in C gives output 1.
            graph: |
              digraph {
                label="Machine Y"; labelloc=t; rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                A -> A [label="0/0"]; A -> B [label="1/0"]
                B -> B [label="1/0"]; B -> C [label="0/0"]
                C -> A [label="0/0"]; C -> B [label="1/1"]
              }
          - alt: Machine Z. A stays on 0 and goes to B on 1. B stays on 1 and goes to C on 0. C stays on 0 and goes to B on 1. Only the input 1 in C gives output 1.
            graph: |
              digraph {
                label="Machine Z"; labelloc=t; rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                A -> A [label="0/0"]; A -> B [label="1/0"]
                B -> B [label="1/0"]; B -> C [label="0/0"]
                C -> C [label="0/0"]; C -> B [label="1/1"]
              }
        choice:
          right: Machine Y
          wrong:
            - text: Machine W
              why: It returns to A after a match and forgets the last 1, so it misses the second match in `10101`.
            - text: Machine X
              why: It gives up on a second 1 in a row, though that 1 could start a match. It misses the one in `1101`.
            - text: Machine Z
              why: It waits in C through any number of zeros, so it wrongly fires on `1001`.
        run:
          python: |
            from itertools import product
            def works(table, bits):
                state = "A"
                for k, bit in enumerate(bits):
                    if (state == "C" and bit == 1) != (bits[:k + 1][-3:] == (1, 0, 1)):
                        return False
                    state = table[2 * "ABC".index(state) + bit]
                return True
            for name, table in dict(W="ABCBAA", X="ABCAAB", Y="ABCBAB", Z="ABCBCB").items():
                if all(works(table, bits) for bits in product((0, 1), repeat=7)):
                    print("Machine", name)
        steps:
          - title: Give each state a meaning
            text: |
              In all four machines, A means no progress, B means that `1` has just been seen, and C means that `10` has. A 1 in C completes the pattern.
          - title: Decide where the unwanted bits lead
            text: |
              Another 1 in B is still a good start, so B must loop, which rules out X. A 0 in C makes `100`, which has no useful ending, so it must lead to A. That rules out Z.
          - title: Decide where a match leads
            text: |
              The final 1 of `101` can begin the next match, so that arrow must go to B. This rules out W and leaves Y.
        takeaway: Test a detector on a false start, a broken pattern and two overlapping matches.
      - id: count-the-sequences
        title: How many inputs raise the output
        skill: 3
        kind: chain
        variants:
          - {n: 5}
          - {n: 4}
          - {n: 6}
        let:
          inA: '[1, 2, 3, 5, 8, 13]'
          inB: '[1, 1, 2, 3, 5, 8]'
          K: 2^n - inA[n] - inB[n]
        prompt: |
          This Moore machine starts in A, and each circle shows a state and its output. A tester runs it once on each of the @{2^n} possible sequences of @{n} input bits. How many of the runs end with an output of 1?
        figures:
          - alt: States A and B output 0, and C outputs 1. A stays on 0 and goes to B on 1. B goes to A on 0 and to C on 1. C stays on both inputs.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                start [shape=point]; A [label="A/0"]; B [label="B/0"]; C [label="C/1"]
                start -> A; A -> A [label=0]; A -> B [label=1]
                B -> A [label=0]; B -> C [label=1]; C -> C [label="0, 1"]
              }
        number:
          answer: K
          slips:
            - value: 2^(n - 2)
              why: That counts only the sequences that end in `11`. The machine never leaves C, so an earlier `11` works too.
            - value: inB[n - 1]
              why: That counts only the runs that enter C on the last bit, and leaves out those already there.
        run:
          python: print(sum("11" in format(k, "b") for k in range(2 ** @{n})))
        steps:
          - title: Count runs by state instead of tracing each one
            text: |
              Runs in the same state behave alike from then on. After one bit, one run is in A and one is in B.
          - title: Find how the counts change with each bit
            text: |
              A 0 sends both A and B to A, so the new count for A is the sum of the two. Only a 1 from A leads to B, so the new count for B is the old count for A.
          - title: Carry the counts forward
            text: |
              After each of the @{n} bits, the counts for A are @{inA[1:n]}, and those for B are @{inB[1:n]}.
          - title: Take the runs that are left
            text: |
              Every other run has seen two ones in a row and ends in C.
              $$@{2^n} - @{inA[n]} - @{inB[n]} = @{K}$$
        takeaway: A state sums up everything that matters about the past, so histories that share a state can be handled together.
  - id: reducing-and-encoding
    title: Reducing and Encoding States
    cards:
      - title: States that cannot be told apart
        text: |
          Two states are **equivalent** if every input sequence gives the same outputs from both. They can then be merged, even if their rows in the table are not identical.

          To find them, group the states by output. Split a group whenever some input sends its members to **different groups**, and repeat until nothing splits. If P and Q both output 0, but a 1 takes P to a state with output 1 and Q to a state with output 0, they must be separated.
      - title: Giving each state a code
        text: |
          A **binary encoding** numbers the states, so $n$ flip-flops serve up to $2^n$ of them. Five states need three flip-flops. A **one-hot** encoding gives every state its own flip-flop, which is 1 only in that state.

          One-hot equations come straight from the diagram, with one term for each arrow **into** a state. If R is entered from P when $X = 0$, and from Q when $X = 1$, its D input is
          $$D_R = PX' + QX$$
      - title: Equations for a binary encoding
        text: |
          Replace each state's name in the table with its code. A D flip-flop stores its input, so each bit of the next-state code is one D input, as a function of the present code and the machine's input. Codes that no state uses are don't-cares.

          A counter runs `00`, `01`, `10` and repeats. Its left bit $Q_1$ becomes 1 only after `01`, which gives $D_1 = Q_1'Q_0$. Taking in the unused `11` shortens that to $D_1 = Q_0$.
    problems:
      - id: cost-of-one-hot
        title: Flip-flops for two encodings
        skill: 6
        variants:
          - {N: 12}
          - {N: 9}
          - {N: 20}
        let:
          b: ceil(log2(N))
        prompt: |
          A controller has @{N} states. How many **more** flip-flops does a one-hot encoding need than the shortest binary encoding?
        number:
          answer: N - b
          slips:
            - value: N - b + 1
              why: That allows @{b - 1} flip-flops for the binary encoding, but they give only @{2^(b - 1)} codes.
            - value: N
              why: That is the whole one-hot count. The question asks for the difference.
        run:
          python: print(len(format(1 << (@{N} - 1), "b")) - len(format(@{N} - 1, "b")))
        steps:
          - title: Size the binary encoding
            text: |
              Each state needs a code of its own. Since $2^@{b - 1} = @{2^(b - 1)}$ is too few and $2^@{b} = @{2^b}$ is enough, it takes @{b} flip-flops.
          - title: Size the one-hot encoding
            text: |
              Exactly one flip-flop is 1 in each state, so @{N} states take @{N} flip-flops.
          - title: Compare them
            text: |
              One-hot needs $@{N} - @{b} = @{N - b}$ more. In return, each state can be recognized from a single wire.
        takeaway: One-hot encoding spends extra flip-flops to make states easy to decode.
      - id: spot-the-twins
        title: Two states that can be merged
        skill: 5
        prompt: |
          The table gives a Moore machine's next state for each input, and each state's output. Which two states are equivalent?

          | State | On 0 | On 1 | Output |
          |---|---|---|---|
          | A | B | C | 0 |
          | B | D | E | 0 |
          | C | B | C | 1 |
          | D | B | E | 0 |
          | E | E | A | 1 |
        choice:
          right: States B and D
          wrong:
            - text: States A and C
              why: Their next states match, but their own outputs differ, so they can be told apart at once.
            - text: States C and E
              why: Their outputs match, but an input of 1 leads to output 1 from C and to output 0 from E.
            - text: States A and D
              why: They agree for one step, but the inputs 1, 1 end at output 1 from A and at output 0 from D.
        run:
          python: |
            from itertools import accumulate, combinations, product
            table = dict(A="BC", B="DE", C="BC", D="BE", E="EA")
            outputs = lambda s: [[t in "CE" for t in accumulate(w, lambda t, x: table[t][x], initial=s)] for w in product((0, 1), repeat=5)]
            for p, q in combinations(table, 2):
                if outputs(p) == outputs(q):
                    print("States", p, "and", q)
        steps:
          - title: Group the states by output
            text: |
              States A, B and D output 0, while C and E output 1. Only states in the same group can be equivalent.
          - title: Separate those that an input can expose
            text: |
              A 1 keeps C at output 1 but takes E to output 0, so those two differ. A 1 takes A to C, but it takes B and D to E, so A differs from both.
          - title: Test the pair that remains
            text: |
              On a 1, B and D both go to E. On a 0, they only trade places, with the same output. No sequence can ever tell them apart.
        takeaway: Equivalent states need equal outputs and equivalent next states, not identical rows.
      - id: one-hot-equation
        title: An equation from the arrows
        skill: 6
        prompt: |
          This machine has one input, $X$, whose values label the arrows. It is built one-hot from D flip-flops whose outputs are $A$, $B$ and $C$. Which expression should drive the D input of flip-flop $B$? A prime means NOT.
        figures:
          - alt: A stays on 0 and goes to B on 1. B stays on 0 and goes to C on 1. C goes to A on 0 and to B on 1.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.45; ranksep=0.4; node [shape=circle]
                A -> A [label=0]; A -> B [label=1]
                B -> B [label=0]; B -> C [label=1]
                C -> A [label=0]; C -> B [label=1]
              }
        choice:
          right: $AX + BX' + CX$
          wrong:
            - text: $AX + CX$
              why: That leaves out the loop. A D flip-flop needs a 1 at its input even to stay at 1.
            - text: $BX' + CX$
              why: That lists where the arrows out of B lead. The equation needs the arrows that come in, including the one from A.
            - text: $AX + BX + CX$
              why: That uses the condition for leaving B. The machine stays in B when $X = 0$.
        run:
          python: |
            table = dict(A="AB", B="BC", C="AB")
            print("$" + " + ".join(s + ["X'", "X"][x] for s in table for x in (0, 1) if table[s][x] == "B") + "$")
        steps:
          - title: Find every arrow that ends at the state
            text: |
              The flip-flop must load a 1 whenever the next state is B. Three arrows end there: one from A, one from C, and B's own loop.
          - title: Write a term for each
            text: |
              AND the state that the arrow leaves with the input on its label. That gives $AX$ and $CX$, and $BX'$ for the loop.
          - title: Combine the ways in
            text: |
              Any one of them is enough.
              $$D_B = AX + BX' + CX$$
        takeaway: A one-hot equation has one term for every incoming arrow, and a loop counts as incoming.
      - id: fewest-states
        title: Shrinking a six-state machine
        skill: 5
        kind: chain
        variants:
          - {p: [B, C, A, A, F, E], q: [C, D, E, F, B, B], K: 4, more: 'A 0 takes A to B but takes B to C, and those now lie in different groups, so A and B split. The pairs CD and EF still move together on both inputs.', groups: 'A, B, CD and EF'}
          - {p: [B, A, A, B, E, F], q: [C, D, E, F, A, B], K: 3, more: 'On a 0, the pairs AB and CD both go into AB, and EF stays in EF. On a 1, AB goes into CD, CD into EF, and EF into AB. No pair is pulled apart.', groups: 'AB, CD and EF'}
          - {p: [B, C, A, B, F, E], q: [C, D, E, F, A, A], K: 5, more: 'A 0 takes A to B but takes B to C, so A and B split. That in turn splits C and D, which a 0 takes to A and B. The pair EF still moves together.', groups: 'A, B, C, D and EF'}
        prompt: |
          The table gives a Moore machine's next states and outputs. It starts in A. How many states are left once all equivalent states are merged?

          | State | On 0 | On 1 | Output |
          |---|---|---|---|
          | A | @{p[1]} | @{q[1]} | 0 |
          | B | @{p[2]} | @{q[2]} | 0 |
          | C | @{p[3]} | @{q[3]} | 0 |
          | D | @{p[4]} | @{q[4]} | 0 |
          | E | @{p[5]} | @{q[5]} | 1 |
          | F | @{p[6]} | @{q[6]} | 1 |
        number:
          answer: K
          slips:
            - value: '2'
              why: That merges all states with the same output. Their later outputs must agree too.
            - value: '6'
              why: No two rows are identical, but next states only have to be equivalent, not the same.
        run:
          python: |
            from itertools import accumulate, product
            table = dict(zip("ABCDEF", zip(@{p}, @{q})))
            outputs = lambda s: tuple(t in "EF" for w in product((0, 1), repeat=6) for t in accumulate(w, lambda t, x: table[t][x], initial=s))
            print(len(set(map(outputs, table))))
        steps:
          - title: Start from what can be seen at once
            text: |
              The outputs divide the states into the groups ABCD and EF.
          - title: Split by where one input leads
            text: |
              A 1 takes C and D into EF, but it keeps A and B inside ABCD. The groups become AB, CD and EF.
          - title: Test again with the new groups
            text: |
              @{more}
          - title: Stop when nothing splits
            text: |
              The final groups are @{groups}. Each becomes one state, so @{K} are left.
        takeaway: One split can force another, so keep testing the groups until a whole pass changes nothing.
      - id: binary-next-state
        title: Logic for one state bit
        skill: 6
        kind: chain
        prompt: |
          A machine with input $X$ stores its state in two D flip-flops, $Q_1Q_0$. The table gives each state's code and next states.

          | State | Code | $X = 0$ | $X = 1$ |
          |---|---|---|---|
          | A | `00` | A | B |
          | B | `01` | C | B |
          | C | `10` | A | C |

          Treating the unused code as a don't-care, which is the minimal sum of products for $D_1$? A prime means NOT.
        choice:
          right: $Q_0X' + Q_1X$
          wrong:
            - text: $Q_1'Q_0X' + Q_1Q_0'X$
              why: That works, but it is not minimal. The unused code `11` lets each term lose a literal.
            - text: $Q_1'X$
              why: That is 1 when the next state is B, so it is the equation for $D_0$.
            - text: $Q_0X + Q_1X'$
              why: That exchanges the input columns. State B moves to C on a 0, and C stays on a 1.
        run:
          python: |
            table = [(0, 1), (2, 1), (0, 2)]
            forms = [("Q_0X' + Q_1X", "b & ~x | a & x"), ("Q_1'Q_0X' + Q_1Q_0'X", "~a & b & ~x | a & ~b & x"), ("Q_1'X", "~a & x"), ("Q_0X + Q_1X'", "b & x | a & ~x")]
            good = [text for text, code in forms if all(eval(code, dict(a=s // 2, b=s % 2, x=x)) == table[s][x] // 2 for s in range(3) for x in (0, 1))]
            print("$" + min(good, key=len) + "$")
        steps:
          - title: Find the entries that need this bit to be 1
            text: |
              Only state C has $Q_1 = 1$. It is the next state from B when $X = 0$, and from C when $X = 1$.
          - title: Write those entries with the codes
            text: |
              State B is $Q_1'Q_0$ and state C is $Q_1Q_0'$.
              $$D_1 = Q_1'Q_0X' + Q_1Q_0'X$$
          - title: Use the code that never occurs
            text: |
              With `11` ruled out, $Q_0 = 1$ alone identifies B, and $Q_1 = 1$ alone identifies C.
              $$D_1 = Q_0X' + Q_1X$$
        takeaway: Unused state codes are don't-cares that can shorten the next-state logic.
