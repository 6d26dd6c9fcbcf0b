skills:
  - Work out what decoders and priority encoders output
  - Build and read logic made from multiplexers
  - Follow sums and carries through an adder-subtractor
  - Find carries from generate and propagate signals
  - Predict what shifters and comparators do
  - Read short combinational Verilog
lessons:
  - id: decoders-and-multiplexers
    title: Decoders and Multiplexers
    cards:
      - title: Between a number and a line
        text: |
          A **decoder** reads an $n$-bit number and activates the one output, out of $2^n$, that has that number. Input `10` activates $Y_2$. An **active-high** output shows this with a 1, and an **active-low** output shows it with a 0. If the decoder's **enable** input is off, no output is active.

          An **encoder** goes the other way, reporting the number of its active input. A **priority encoder** copes with several at once by reporting only the one of highest rank, usually the highest-numbered.
      - title: A switch steered by bits
        text: |
          A **multiplexer**, or mux, copies one of its data inputs to its output. The **select** inputs give that input's number in binary. For the 2-to-1 mux shown, with a prime meaning NOT,
          $$Y = S'I_0 + SI_1$$
          Constants on the data inputs turn a mux into a gate. With $I_0 = 0$ and $I_1 = P$, the output is 1 only when both $S$ and $P$ are, so it is an AND.
        figures:
          - alt: A multiplexer has data inputs I0 and I1 on the left, a select input S underneath and an output Y on the right.
            circuit: |
              box 1,0 2,1.5
              pin 1,0.25 0
              pin 1,0.75 1
              pin 1.5,1.5 Sel
              wire 0.5,0.25 1,0.25
              label 0.5,0.25 I_0
              wire 0.5,0.75 1,0.75
              label 0.5,0.75 I_1
              wire 1.5,1.5 1.5,1.75
              label 1.5,1.75 S
              wire 2,0.5 2.5,0.5
              label 2.5,0.5 Y
      - title: Any function from a multiplexer
        text: |
          To build $F(A, B, C)$ with a 4-to-1 mux, put $A$ and $B$ on the select inputs. Each data input then serves two rows of the truth table, which differ only in $C$.

          | $F$ at $C = 0$ | $F$ at $C = 1$ | Connect |
          |---|---|---|
          | 0 | 0 | 0 |
          | 0 | 1 | $C$ |
          | 1 | 0 | $C'$ |
          | 1 | 1 | 1 |

          Input $I_2$ serves rows 4 and 5. If $F$ is 1 in row 4 but not in row 5, connect $C'$.
    problems:
      - id: active-low-decoder
        title: Eight outputs of a decoder
        skill: 1
        variants:
          - {k: 6, rev: 3}
          - {k: 3, rev: 6}
          - {k: 1, rev: 4}
        prompt: |
          An enabled 3-to-8 decoder has **active-low** outputs. Its input is `@{bin(k, 3)}`, most significant bit first. What are its outputs, listed from $Y_7$ down to $Y_0$?
        choice:
          show: '`@{bin(it, 8)}`'
          right: {value: 255 - 2^k}
          wrong:
            - value: 2^k
              why: That picks the right output but treats it as active-high. Here the chosen output goes to 0.
            - value: 255 - 2^rev
              why: That reads the input backward, as @{rev}.
            - value: 255 - 2^(k - 1)
              why: That counts the outputs from 1. The rightmost output is $Y_0$.
        verify: countOf(f(j) = (mod(floor(answer / 2^j), 2) == 0) == (j == k), 0, 7) == 8
        steps:
          - title: Read the input as a number
            text: |
              With the weights 4, 2 and 1, `@{bin(k, 3)}` is @{k}. The decoder activates $Y_{@{k}}$ and no other output.
          - title: Turn active and inactive into levels
            text: |
              Active-low means that $Y_{@{k}}$ is 0, while the seven idle outputs rest at 1.
          - title: Write the outputs in order
            text: |
              Counting from $Y_0$ at the right, the 0 has @{plural(k, "output")} after it: `@{bin(255 - 2^k, 8)}`.
        takeaway: An active-low decoder marks its choice with a single 0 among ones.
      - id: competing-requests
        title: Three requests at once
        skill: 1
        variants:
          - {hi: 5, mid: 2, lo: 1}
          - {hi: 4, mid: 2, lo: 1}
          - {hi: 6, mid: 3, lo: 2}
        prompt: |
          In an 8-to-3 priority encoder, all signals are active-high and a higher-numbered input has higher priority. The inputs, from $I_7$ down to $I_0$, are `@{bin(2^hi + 2^mid + 2^lo, 8)}`. What is the output, most significant bit first?
        choice:
          show: '`@{bin(it, 3)}`'
          right: {value: hi}
          wrong:
            - value: lo
              why: That reports $I_{@{lo}}$, the active input with the lowest priority.
            - value: bitOr(hi, bitOr(mid, lo))
              why: That ORs the codes of all three requests, as an encoder with no priority would. It names an input that is not even active.
            - value: 7 - hi
              why: That numbers the inputs from the left. The leftmost bit is $I_7$, not $I_0$.
        verify: answer == floor(log2(2^hi + 2^mid + 2^lo))
        steps:
          - title: Identify the active inputs
            text: |
              The leftmost bit is $I_7$. Counting down from there, the ones are at $I_{@{hi}}$, $I_{@{mid}}$ and $I_{@{lo}}$.
          - title: Apply the priority
            text: |
              Input $I_{@{hi}}$ outranks the other two, so they have no effect while it is active.
          - title: Encode the winner's number
            text: |
              In three bits, @{hi} is `@{bin(hi, 3)}`.
        takeaway: A priority encoder reports its highest-ranking active input and ignores everything below it.
      - id: wire-the-data-inputs
        title: Three variables on a small multiplexer
        skill: 2
        variants:
          - {ms: [1, 2, 3, 6], col: [0, 1, 1, 1, 0, 0, 1, 0]}
          - {ms: [0, 5, 6, 7], col: [1, 0, 0, 0, 0, 1, 1, 1]}
          - {ms: [0, 1, 2, 7], col: [1, 1, 1, 0, 0, 0, 0, 1]}
        let:
          name: '["0", "C", "C''", "1"]'
          d: map([1, 3, 5, 7], f(k) = 1 + 2 * col[k] + col[k + 1])
        prompt: |
          A 4-to-1 multiplexer is to produce $F(A, B, C) = \Sigma m(@{ms})$, where $A$ is the most significant variable. Its high select bit is $A$ and its low select bit is $B$. What must be connected to $I_0$, $I_1$, $I_2$ and $I_3$, in that order? A prime means NOT.
        choice:
          show: '$@{name[it[1]]}$, $@{name[it[2]]}$, $@{name[it[3]]}$, $@{name[it[4]]}$'
          right: {value: d}
          wrong:
            - value: '[d[1], d[3], d[2], d[4]]'
              why: That makes $B$ the high select bit, which exchanges $I_1$ and $I_2$.
            - value: 'map(d, f(k) = [1, 3, 2, 4][k])'
              why: That exchanges $C$ and $C'$. The odd-numbered minterm of each pair is the one with $C = 1$.
            - value: '[d[1], d[2], d[4], d[3]]'
              why: That follows the order of a Karnaugh map. Data inputs go in binary order, with `10` before `11`.
        verify: out(k) = [0, mod(k, 2), 1 - mod(k, 2), 1][answer[floor(k / 2) + 1]]; countOf(f(k) = (out(k) == 1) == (prod(ms - k) == 0), 0, 7) == 8
        steps:
          - title: Share the rows among the data inputs
            text: |
              The select bits fix $A$ and $B$. So $I_0$ serves minterms 0 and 1, $I_1$ serves 2 and 3, $I_2$ serves 4 and 5, and $I_3$ serves 6 and 7.
          - title: Write the wanted output for each pair
            text: |
              Put a 1 for each listed minterm.

              | Input | $C = 0$ | $C = 1$ |
              |---|---|---|
              | $I_0$ | @{col[1]} | @{col[2]} |
              | $I_1$ | @{col[3]} | @{col[4]} |
              | $I_2$ | @{col[5]} | @{col[6]} |
              | $I_3$ | @{col[7]} | @{col[8]} |
          - title: Describe each pair with one signal
            text: |
              Equal entries need a constant. The pair 0, 1 copies $C$, and the pair 1, 0 is $C'$. From the top, that gives $@{name[d[1]]}$, $@{name[d[2]]}$, $@{name[d[3]]}$ and $@{name[d[4]]}$.
        takeaway: Each data input of a multiplexer carries what is left of the function once the select bits are fixed.
      - id: decoder-with-enable
        title: A decoder with a third variable
        skill: 1
        kind: chain
        prompt: |
          This 2-to-4 decoder has active-high outputs and an active-high enable, EN. Its more significant input is $S_1$. Which expression gives $F$? A prime means NOT.
        figures:
          - alt: A decoder has A on input S1, B on input S0 and C on its enable. Outputs Y1 and Y3 feed a NOR gate whose output is F. Y0 and Y2 are unused.
            circuit: |
              box 0.5,0 2,2.5
              pin 0.5,0.5 S1
              pin 0.5,1 S0
              pin 0.5,2 EN
              wire 0.25,0.5 0.5,0.5
              wire 0.25,1 0.5,1
              wire 0.25,2 0.5,2
              label 0.25,0.5 A
              label 0.25,1 B
              label 0.25,2 C
              pin 2,0.5 Y0 [unused]
              pin 2,1 Y1
              pin 2,1.5 Y2 [unused]
              pin 2,2 Y3
              wire 2,1 2.75,1 2.75,1.25
              wire 2,2 2.75,2 2.75,1.75
              NOR 2.75,1.5
              label 3.75,1.5 F
        choice:
          right: $B' + C'$
          wrong:
            - text: $B'C$
              why: That assumes that $F$ is 0 when the decoder is disabled. Its outputs are then 0, so the NOR gives 1.
            - text: $A' + C'$
              why: That treats $B$ as the more significant input. Outputs 1 and 3 are the two with $S_0 = 1$.
            - text: $BC$
              why: That is the OR of the two outputs. The bubble on the gate inverts it.
        run:
          python: |
            from itertools import product
            rows = list(product((0, 1), repeat=3))
            def circuit(a, b, c):
                y = [c and 2 * a + b == k for k in range(4)]
                return not (y[1] or y[3])
            forms = [("B' + C'", "~b | ~c"), ("B'C", "~b & c"), ("A' + C'", "~a | ~c"), ("BC", "b & c")]
            for text, code in forms:
                if all(eval(code, dict(a=a, b=b, c=c)) & 1 == circuit(a, b, c) for a, b, c in rows):
                    print("$" + text + "$")
        steps:
          - title: Write each used output as a product
            text: |
              An output is 1 when the decoder is enabled and $AB$ spells its number. So $Y_1 = A'BC$ and $Y_3 = ABC$.
          - title: Combine the two outputs
            text: |
              They differ only in $A$, which drops out.
              $$Y_1 + Y_3 = (A' + A)BC = BC$$
          - title: Apply the bubble
            text: |
              By De Morgan's law, $F = (BC)' = B' + C'$. As a check, $C = 0$ turns every decoder output off, and a NOR of zeros is 1.
        takeaway: Each decoder output is one minterm of its inputs, ANDed with the enable.
      - id: two-multiplexers
        title: One multiplexer feeding another
        skill: 2
        kind: chain
        prompt: |
          Each box is a 2-to-1 multiplexer that passes the input whose number is on its Sel pin. Which expression gives $F$? A prime means NOT.
        figures:
          - alt: The first multiplexer has B on input 0, logic 1 on input 1 and A on its select. Its output X goes to input 0 of the second, which has A on input 1 and C on its select. The second output is F.
            circuit: |
              box 0.5,0 1.5,1.5
              pin 0.5,0.25 0
              pin 0.5,0.75 1
              pin 1,1.5 Sel
              wire 0.25,0.25 0.5,0.25
              label 0.25,0.25 B
              wire 0.25,0.75 0.5,0.75
              label 0.25,0.75 1
              wire 1,1.5 1,1.75
              label 1,1.75 A
              wire 1.5,0.5 2.5,0.5
              label 2,0.5 X [above]
              box 2.5,0.25 3.5,1.75
              pin 2.5,0.5 0
              pin 2.5,1 1
              pin 3,1.75 Sel
              wire 2.25,1 2.5,1
              label 2.25,1 A
              wire 3,1.75 3,2
              label 3,2 C
              wire 3.5,0.75 3.75,0.75
              label 3.75,0.75 F
        choice:
          right: $A + BC'$
          wrong:
            - text: $A + BC$
              why: That has the second multiplexer pass $X$ when $C = 1$. Wire $X$ is on its input 0.
            - text: $AC + A'BC'$
              why: That drops the term for the constant input. Selecting a constant 1 contributes $A \cdot 1$ to $X$.
            - text: $(A + B)C'$
              why: That treats $C$ as an enable. When $C = 1$, the output is not forced to 0 but copies $A$.
        run:
          python: |
            from itertools import product
            forms = [("A + BC'", "a | b & ~c"), ("A + BC", "a | b & c"), ("AC + A'BC'", "a & c | ~a & b & ~c"), ("(A + B)C'", "(a | b) & ~c")]
            for text, code in forms:
                if all(eval(code, dict(a=a, b=b, c=c)) == [[b, 1][a], a][c] for a, b, c in product((0, 1), repeat=3)):
                    print("$" + text + "$")
        steps:
          - title: Work out the wire between the boxes
            text: |
              If $A = 1$, then $X$ is the constant 1. Otherwise it copies $B$. That is an OR, so $X = A + B$.
          - title: Write the second multiplexer's choice
            text: |
              It passes $X$ when $C = 0$ and $A$ when $C = 1$.
              $$F = (A + B)C' + AC$$
          - title: Expand and merge
            text: |
              The terms $AC'$ and $AC$ together cover every case with $A = 1$.
              $$\begin{aligned} F &= A(C' + C) + BC' \\ &= A + BC' \end{aligned}$$
        takeaway: Write a multiplexer as each data input ANDed with the condition that selects it.
  - id: adders
    title: Adders and Carries
    cards:
      - title: One column at a time
        text: |
          A **full adder** adds the bits $A_i$ and $B_i$ and a carry in, $C_i$. Its sum bit is 1 when an odd number of those three are 1. Its carry out, $C_{i+1}$, is 1 when at least two are. A **ripple-carry adder** chains one for each column, starting from column 0 on the right.

          For `011` plus `001`, column 0 holds two ones, so it writes 0 and carries. With that carry, column 1 does the same. Column 2 writes the 1, giving `100`.
      - title: The same adder can subtract
        text: |
          An XOR gate passes a bit unchanged when its other input $M$ is 0, and inverts it when $M$ is 1. Put one on every bit of $B$, and use $M$ as the first carry too. With $M = 1$, the adder receives the inverse of $B$ plus 1, which is $-B$ in two's complement.

          In four bits, $6 - 2$ becomes $6 + 13 + 1 = 20$, which is a carry and `0100`. For unsigned numbers, that carry means that **no** borrow was needed.
        figures:
          - alt: One bit of B and the mode signal M feed an XOR gate, whose output goes to the adder.
            circuit: |
              XOR 0,0
              label 0,-0.25 B_i
              label 0,0.25 M
              wire 1,0 1.5,0
              label 1.5,0 to adder
      - title: Looking ahead
        text: |
          A column **generates** a carry if both its bits are 1, so $G_i = A_iB_i$. It **propagates** an incoming carry if just one is, so $P_i = A_i \oplus B_i$. With two zeros, it stops any carry.
          $$C_{i+1} = G_i + P_iC_i$$
          Substituting this rule into itself gives each carry directly, with + meaning OR.
          $$C_2 = G_1 + P_1G_0 + P_1P_0C_0$$
          A **carry-lookahead** adder forms all the $G$ and $P$ signals at once, then the carries, then the sums $P_i \oplus C_i$.
    problems:
      - id: trace-the-carries
        title: Inside a ripple adder
        skill: 3
        variants:
          - {a: 6, b: 3}
          - {a: 11, b: 1}
          - {a: 10, b: 7}
        let:
          u: map([1, 2, 4, 8], f(k) = mod(floor(a / k), 2))
          v: map([1, 2, 4, 8], f(k) = mod(floor(b / k), 2))
          c: map([2, 4, 8, 16], f(k) = floor((mod(a, k) + mod(b, k)) / k))
          K: c * [1, 2, 4, 8]
        prompt: |
          A 4-bit ripple-carry adder adds `@{bin(a, 4)}` and `@{bin(b, 4)}` with no carry in. The carry out of the rightmost column is $C_1$, and that of the leftmost is $C_4$. What is $C_4C_3C_2C_1$ once the adder settles?
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: K}
          wrong:
            - value: bitAnd(a, b)
              why: That carries only where both operands have a 1. A single 1 plus an incoming carry also makes a carry.
            - value: bitOr(a, b)
              why: That carries wherever either operand has a 1. A single 1 with no incoming carry makes none.
            - value: mod(a + b, 16)
              why: Those are the four sum bits, not the carries between the columns.
        verify: 2 * answer == bitXor(a + b, bitXor(a, b))
        steps:
          - title: Begin where the carry in is known
            text: |
              Column 0, on the right, adds @{u[1]} and @{v[1]} with no carry. A carry out needs at least two ones, so $C_1 = @{c[1]}$.
          - title: Hand each carry to the next column
            text: |
              Count the ones among the two bits and the carry in.

              | Column | Bits | In | Out |
              |---|---|---|---|
              | 1 | @{u[2]}, @{v[2]} | @{c[1]} | @{c[2]} |
              | 2 | @{u[3]}, @{v[3]} | @{c[2]} | @{c[3]} |
              | 3 | @{u[4]}, @{v[4]} | @{c[3]} | @{c[4]} |
          - title: List the carries from the left
            text: |
              The last one found is written first, so $C_4C_3C_2C_1$ is `@{bin(K, 4)}`.
        takeaway: A full adder carries whenever at least two of its three inputs are 1.
      - id: block-behavior
        title: What a block does with a carry
        skill: 4
        prompt: |
          A 4-bit adder block has its two operands, but its carry in has not yet arrived. Match each pair of operands to what is already known about the carry out.
        match:
          - left: '`1100` and `0110`'
            right: It will be 1
            why: Column 2 generates a carry, and column 3 propagates it.
          - left: '`1010` and `0101`'
            right: It will equal the carry in
            why: All four columns propagate, and none generates.
          - left: '`1001` and `0101`'
            right: It will be 0
            why: Column 0 generates a carry, but the two zeros of column 1 stop it.
        verify: 12 + 6 > 15 and 10 + 5 == 15 and 9 + 5 + 1 < 16
        steps:
          - title: Classify each column
            text: |
              Two ones generate a carry (G), a single 1 propagates one (P), and two zeros stop one (S). From the left, `1100` and `0110` give P, G, P, S. The pair `1010` and `0101` gives four Ps, and `1001` and `0101` give P, P, S, G.
          - title: Scan from the left for a column that decides
            text: |
              A propagating column only repeats what it is given. The first G or S from the left fixes the carry out at 1 or 0. With neither, the carry in passes right through.
          - title: Check with the totals
            text: |
              A carry out needs a total of 16. The sum $12 + 6 = 18$ is there already, $10 + 5 = 15$ needs the carry in, and $9 + 5 = 14$ falls short even with it.
        takeaway: A block's carry out depends on its carry in only when every column propagates.
      - id: subtract-mode
        title: An adder with a mode input
        skill: 3
        kind: chain
        variants:
          - {a: 9, b: 5}
          - {a: 3, b: 10}
          - {a: 13, b: 6}
        let:
          T: a + (15 - b) + 1
        prompt: |
          In this 4-bit circuit, each bit of $B$ passes through its own XOR gate with $M$, and $M$ is also the carry in. Input $A$ is `@{bin(a, 4)}`, input $B$ is `@{bin(b, 4)}` and $M = 1$. What are the adder's sum and carry outputs?
        figures:
          - alt: A goes straight to a 4-bit adder. B is XORed with M on its way to the adder's other operand. M also drives the carry in. The outputs are the sum and the carry.
            circuit: |
              box 2,0 3.25,2.25 Adder
              label 0.25,0.25 A
              wire 0.25,0.25 2,0.25
              label 0.25,0.75 B
              wire 0.25,0.75 0.75,0.75
              XOR 0.75,1
              wire 1.75,1 2,1
              label 0.25,2 M
              wire 0.25,2 2,2
              wire 0.5,2 0.5,1.25 0.75,1.25
              pin 2,2 C_{in}
              wire 3.25,0.5 3.5,0.5
              label 3.5,0.5 Sum
              wire 3.25,1.75 3.5,1.75
              label 3.5,1.75 Carry
        choice:
          show: 'Sum `@{bin(mod(it, 16), 4)}`, carry @{floor(it / 16)}'
          right: {value: T}
          wrong:
            - value: T - 1
              why: That inverts $B$ but forgets that $M$ also adds 1 through the carry in.
            - value: bitXor(T, 16)
              why: That treats the carry as a borrow. In this circuit, the carry is 1 when no borrow is needed.
            - value: a + b + 1
              why: That passes $B$ unchanged. An XOR with one input at 1 inverts its other input.
        verify: mod(answer + b, 16) == a and (answer >= 16) == (a >= b)
        steps:
          - title: Find what reaches the adder
            text: |
              With $M = 1$, each XOR inverts its bit, so `@{bin(b, 4)}` arrives as `@{bin(15 - b, 4)}`, or @{15 - b}.
          - title: Add all three inputs
            text: |
              The carry in supplies one more.
              $$@{a} + @{15 - b} + 1 = @{T}$$
              In five bits that is `@{bin(T, 5)}`. The leftmost is the carry, and the other four are the sum.
          - title: Interpret the result
            text: |
              The circuit has worked out $@{a} - @{b} = @{a - b}$. @{a >= b ? "The carry of 1 shows that no borrow was needed." : "The carry of 0 shows that B was the larger, and the sum is the negative difference in two's complement."}
        takeaway: When an adder subtracts unsigned numbers, a carry out of 1 means that the first was at least as large as the second.
      - id: source-of-the-carry
        title: Which term makes the carry
        skill: 4
        variants:
          - {a: 11, b: 7, key: g1}
          - {a: 5, b: 13, key: g2}
          - {a: 9, b: 6, key: c0}
          - {a: 13, b: 3, key: g0}
        prompt: |
          A lookahead adder uses $G_i = A_iB_i$ and $P_i = A_i \oplus B_i$, with column 0 on the right. Its carry out is the OR of five terms.
          $$\begin{aligned} C_4 = {} & G_3 + P_3G_2 + P_3P_2G_1 \\ & + P_3P_2P_1G_0 \\ & + P_3P_2P_1P_0C_0 \end{aligned}$$
          Which term is 1 when the operands are `@{bin(a, 4)}` and `@{bin(b, 4)}`, and $C_0 = 1$?
        choice:
          pick: key
          options:
            - id: g3
              text: $G_3$
              why: The leftmost column holds only one 1. It passes a carry on, but it does not make one.
            - id: g2
              text: $P_3G_2$
              why: Column 2 holds a 1 and a 0, so it propagates and $G_2$ is 0.
            - id: g1
              text: $P_3P_2G_1$
              why: That needs both operands to have a 1 in column 1, the second from the right.
            - id: g0
              text: $P_3P_2P_1G_0$
              why: '@{key == "c0" ? "Column 0 does send a carry on, but only by propagating the carry in. Generating needs two ones in the operands." : "Column 0 generates, but a higher column has two ones, so its XOR, the propagate signal, is 0."}'
            - id: c0
              text: $P_3P_2P_1P_0C_0$
              why: The carry in counts only if all four columns propagate. Column 0 has two ones, so $P_0$ is 0.
        verify: 'top(k) = floor(a / 2^k) + floor(b / 2^k) >= 2^(4 - k); answer == (top(3) ? "g3" : top(2) ? "g2" : top(1) ? "g1" : top(0) ? "g0" : "c0")'
        steps:
          - title: Form the generate signals
            text: |
              AND the operands column by column. From $G_3$ down to $G_0$, that gives `@{bin(bitAnd(a, b), 4)}`.
          - title: Form the propagate signals
            text: |
              XOR the operands. From $P_3$ down to $P_0$, that gives `@{bin(bitXor(a, b), 4)}`.
          - title: Follow the propagating columns back to a source
            text: |
              A term is 1 when a carry has an unbroken run of propagating columns to its left. @{key == "c0" ? "No column generates, but all four propagate, so the term that ends in the carry in is 1." : key == "g2" ? "Column 3 propagates and column 2 generates, so the term with two factors is 1." : key == "g1" ? "Columns 3 and 2 propagate and column 1 generates, so the term with three factors is 1." : "Columns 3, 2 and 1 propagate and column 0 generates, so the term with four factors is 1."}
        takeaway: Each lookahead term names one place where a carry starts and every column that must pass it on.
      - id: chained-lookahead-blocks
        title: The delay of a wide adder
        skill: 4
        kind: chain
        variants:
          - {n: 16, tp: 40, tc: 60, ts: 50}
          - {n: 32, tp: 30, tc: 50, ts: 40}
          - {n: 24, tp: 50, tc: 70, ts: 60}
        let:
          B: n / 4
        prompt: |
          An adder for @{n} bits is a chain of 4-bit lookahead blocks, each passing its carry out to the next.

          - Forming a column's $G$ and $P$ takes @{tp} ps.
          - A block forms all four of its carries @{tc} ps after its carry in and its $G$ and $P$ signals are ready.
          - A sum bit takes @{ts} ps once its column's carry in and $P$ are ready.

          All inputs arrive together. In the worst case, how long is it until every sum bit is ready?
        number:
          answer: tp + B * tc + ts
          unit: ps
          slips:
            - value: tp + tc + ts
              why: That lets all the blocks finish together, but each must wait for the carry from the block before.
            - value: B * (tp + tc + ts)
              why: That repeats all three delays in every block. Only the carry passes from one block to the next.
            - value: tp + (B - 1) * tc + ts
              why: That gets the carry to the last block, which still has to form the carries into its own upper columns.
        run:
          python: |
            ready = [0]
            for column in range(@{n}):
                ready.append(max(@{tp}, ready[column - column % 4]) + @{tc})
            print(max(max(@{tp}, t) + @{ts} for t in ready[:-1]))
        steps:
          - title: Find the work that needs no carry
            text: |
              The $G$ and $P$ signals depend only on the operands, so all @{n} columns have them after @{tp} ps.
          - title: Follow the carry from block to block
            text: |
              There are $@{n}/4 = @{B}$ blocks, and each waits for the one before. The carries inside the last are ready at
              $$@{tp} + @{B} \times @{tc} = @{tp + B * tc}\ \text{ps}$$
          - title: Finish the slowest sum bits
            text: |
              The earlier blocks form their sums while the carry moves on, so the sum delay counts just once.
              $$@{tp + B * tc} + @{ts} = @{tp + B * tc + ts}\ \text{ps}$$
        takeaway: Add only the delays that must wait for one another, and count parallel work once.
  - id: shifters-comparators-verilog
    title: Shifters, Comparators and Verilog
    cards:
      - title: Moving bits sideways
        text: |
          A **logical shift** drops the bits that leave one end and fills the other with zeros. An **arithmetic right shift** fills with copies of the sign bit. A **rotation** brings the departing bits back in at the other end. Moving `1010` one place right gives `0101` logically and `1101` arithmetically.

          A **barrel shifter** has stages that move a word by 1, 2, 4 and so on. Each stage is used or bypassed, and the distances add.
      - title: Comparing two words
        text: |
          An unsigned **magnitude comparator** looks for the leftmost position where its two inputs differ. The word with the 1 there is the larger, whatever follows. So `1000` beats `0111`. If no position differs, the words are equal.

          Two's complement words need care, because their leftmost bit has a negative weight. Read that way, `1000` is −8 and is the smaller of the two. All the other bits keep their usual positive weights.
      - title: Gates written as text
        text: |
          **Verilog** describes hardware. Its operators include `~` for NOT, `&` for AND, `|` for OR and `^` for XOR. The expression `p ? q : r` gives `q` when `p` is 1, and otherwise `r`. So `assign y = ~(p & q);` makes a NAND gate.

          An `always @(*)` block is worked through from top to bottom whenever an input changes, and the **last** assignment reached sets the output. This one makes an AND gate.

          ```text
          always @(*) begin
            y = 0;
            if (p) y = q;
          end
          ```
    problems:
      - id: four-kinds-of-shift
        title: One byte moved four ways
        skill: 5
        variants:
          - {n: 150}
          - {n: 177}
        let:
          R: floor(n / 4)
        prompt: |
          An 8-bit shifter moves the word `@{bin(n, 8)}` by two places. Match each operation to its result.
        match:
          - left: Logical left
            right: '`@{bin(mod(4 * n, 256), 8)}`'
            why: The top two bits are lost, and two zeros enter on the right.
          - left: Logical right
            right: '`@{bin(R, 8)}`'
            why: The bottom two bits are lost, and two zeros enter on the left.
          - left: Arithmetic right
            right: '`@{bin(R + 192, 8)}`'
            why: The sign bit is 1, so two ones enter on the left.
          - left: Rotate right
            right: '`@{bin(R + 64 * mod(n, 4), 8)}`'
            why: The departing bits `@{bin(mod(n, 4), 2)}` come back in on the left.
        run:
          python: |
            w = format(@{n}, "08b")
            print(w[2:] + "00", "00" + w[:6], w[0] * 2 + w[:6], w[6:] + w[:6], sep="\n")
        steps:
          - title: Find the bits that survive a move to the left
            text: |
              The lower six, `@{bin(mod(n, 64), 6)}`, move to the top, and `00` fills in behind them.
          - title: Find the bits that survive a move to the right
            text: |
              The upper six, `@{bin(R, 6)}`, move to the bottom. All three rightward results end with them.
          - title: Tell the rightward moves apart by their fill
            text: |
              A logical shift puts `00` in front. An arithmetic shift copies the sign to give `11`, and a rotation reuses the `@{bin(mod(n, 4), 2)}` that fell off.
        takeaway: Shifts in the same direction differ only in what fills the vacated places.
      - id: four-assignments
        title: Four lines of Verilog
        skill: 6
        prompt: |
          Each Verilog expression is assigned to an output `y`, and every signal is one bit wide. Match each to the hardware that it describes.
        match:
          - left: '`c ? a : b`'
            right: Multiplexer
            why: The signal `c` chooses which of the other two reaches the output.
          - left: '`a ^ b ^ c`'
            right: Full adder's sum
            why: A chain of XORs is 1 when an odd number of its inputs are 1.
          - left: '`c ? a | b : a & b`'
            right: Full adder's carry
            why: It is 1 whenever at least two of the three inputs are 1.
          - left: '`~(a ^ b)`'
            right: Equality test
            why: An XOR detects a difference, so its complement detects a match.
        run:
          python: |
            from itertools import product
            table = lambda f: [int(f(*v)) for v in product((0, 1), repeat=3)]
            parts = [("Multiplexer", lambda a, b, c: [b, a][c]), ("Full adder's sum", lambda *v: sum(v) % 2), ("Full adder's carry", lambda *v: sum(v) // 2), ("Equality test", lambda a, b, c: a == b)]
            for code in ["a if c else b", "a ^ b ^ c", "a | b if c else a & b", "~(a ^ b) & 1"]:
                print(*[name for name, f in parts if table(f) == table(eval("lambda a, b, c: " + code))])
        steps:
          - title: Translate the expressions built from XOR
            text: |
              Each 1 flips an XOR's result, so `a ^ b ^ c` is 1 for one or three ones, like the low bit of their sum. The inverted XOR `~(a ^ b)` is 1 when its inputs agree.
          - title: Read the plain conditional
            text: |
              The expression `c ? a : b` copies `a` when `c` is 1 and `b` when it is 0. That is a 2-to-1 multiplexer.
          - title: Split the other conditional into cases
            text: |
              When `c` is 1, one more 1 from `a` or `b` is enough. When `c` is 0, both are needed. Either way it takes two ones, which is the rule for a carry.
        takeaway: To recognize a Verilog expression, describe in words when it is 1.
      - id: barrel-settings
        title: Setting a barrel shifter
        skill: 5
        variants:
          - {n: 13, k: 3, rev: 6}
          - {n: 44, k: 6, rev: 3}
          - {n: 25, k: 1, rev: 4}
        let:
          out: floor(n / 2^k) + mod(n, 2^k) * 2^(8 - k)
        prompt: |
          An 8-bit barrel shifter has three stages. They rotate the word **right** by 4, 2 and 1 places when their controls $S_2$, $S_1$ and $S_0$, respectively, are 1. Which setting of $S_2S_1S_0$ turns `@{bin(n, 8)}` into `@{bin(out, 8)}`?
        choice:
          show: '`@{bin(it, 3)}`'
          right: {value: k}
          wrong:
            - value: 8 - k
              why: A rotation by @{8 - k} works only to the left. These stages rotate to the right.
            - value: rev
              why: That lists the controls backward. The first one, $S_2$, moves the word by 4.
            - value: 7 - k
              why: That puts a 0 on each stage that is needed. A stage rotates when its control is 1.
        verify: iterate(f(w) = floor(w / 2) + 128 * mod(w, 2), n, answer) == mod(floor(257 * n / 2^k), 256)
        steps:
          - title: Find where the word was cut
            text: |
              A right rotation moves a piece from the right end to the front. The input is `@{bin(floor(n / 2^k), 8 - k)}` followed by `@{bin(mod(n, 2^k), k)}`, and the output has those pieces the other way around.
          - title: Measure the rotation
            text: |
              The piece that moved to the front is @{plural(k, "bit")} long, so the word has rotated right by @{k}.
          - title: Share the distance among the stages
            text: |
              The distances of the active stages add.
              $$@{floor(k / 4)} \times 4 + @{mod(floor(k / 2), 2)} \times 2 + @{mod(k, 2)} \times 1 = @{k}$$
              The setting is `@{bin(k, 3)}`.
        takeaway: The controls of a barrel shifter are simply the distance written in binary.
      - id: last-assignment-wins
        title: A block with three assignments
        skill: 6
        kind: chain
        prompt: |
          All the signals in this Verilog block are one bit wide. Which expression gives the same `y`?

          ```text
          always @(*) begin
            y = c;
            if (a) y = 1;
            if (b) y = 0;
          end
          ```
        choice:
          right: '`~b & (a | c)`'
          wrong:
            - text: '`a | (~b & c)`'
              why: That gives `a` priority, as an `else if` would. With two separate tests, the later one overrides the earlier.
            - text: '`a & ~b`'
              why: That ignores the opening assignment, which stands when neither test succeeds.
            - text: '`c | a | ~b`'
              why: That ORs the three lines together. When `b` is 0, the last line does nothing, so it cannot make `y` a 1.
        run:
          python: |
            from itertools import product
            def block(a, b, c):
                y = c
                if a: y = 1
                if b: y = 0
                return y
            for code in ["~b & (a | c)", "a | (~b & c)", "a & ~b", "c | a | ~b"]:
                if all(eval(code, dict(zip("abc", v))) & 1 == block(*v) for v in product((0, 1), repeat=3)):
                    print(code)
        steps:
          - title: Follow the value down the block
            text: |
              It starts as `c`, and `a` can force it to 1. After two lines, `y` is `a | c`.
          - title: Apply the last line
            text: |
              When `b` is 1, the value is replaced by 0, whatever came before. When `b` is 0, it is kept. That is an AND with `~b`, giving `~b & (a | c)`.
          - title: Test the case where the lines conflict
            text: |
              With `a` and `b` both 1, the block sets `y` and then clears it. The expression also gives 0, so `b` has priority in both.
        takeaway: Among separate if statements in a combinational block, the last has the highest priority.
      - id: signed-comparison
        title: Reusing an unsigned comparator
        skill: 5
        kind: chain
        prompt: |
          A 4-bit comparator reports whether $A > B$ for **unsigned** inputs. Which change to its inputs makes it give the right result for every pair of 4-bit **two's complement** numbers?
        choice:
          right: Invert the top bit of each word
          wrong:
            - text: Invert all four bits of each word
              why: That reverses every comparison. It repairs words of opposite signs, but it makes 2 seem greater than 3.
            - text: Force the top bit of each word to 0
              why: That throws away the signs. The word `1111`, which is −1, would become 7 and seem greater than 3.
            - text: Invert the low three bits of each word
              why: The low bits already rank words of the same sign correctly, and negative words would still beat positive ones.
        run:
          python: |
            fixes = [("Invert the top bit of each word", lambda w: w ^ 8), ("Invert all four bits of each word", lambda w: w ^ 15), ("Force the top bit of each word to 0", lambda w: w & 7), ("Invert the low three bits of each word", lambda w: w ^ 7)]
            for text, f in fixes:
                if all((f(a & 15) > f(b & 15)) == (a > b) for a in range(-8, 8) for b in range(-8, 8)):
                    print(text)
        steps:
          - title: Find the cases that already work
            text: |
              If the sign bits match, the lower three bits decide. They have the same weights in both codes, so those comparisons are right.
          - title: Find the cases that fail
            text: |
              If the sign bits differ, the comparator favors the word with the 1. That is the negative word, so this one position works backward.
          - title: Reverse only that position
            text: |
              Inverting both top bits turns −8 into `0000`, 0 into `1000` and 7 into `1111`. Every value is raised by 8, so the order is kept.
        takeaway: Signed and unsigned comparison differ only in which way the top bit counts.
