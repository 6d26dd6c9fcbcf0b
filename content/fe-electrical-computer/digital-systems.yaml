skills:
  - Convert and calculate in binary, hexadecimal and two's complement
  - Find the Boolean function of a gate, multiplexer or decoder circuit
  - Minimize a function with Boolean algebra or a Karnaugh map
  - Trace flip-flops, counters and shift registers clock by clock
  - Follow a state diagram or table and derive its next-state logic
  - Find hazards, races and the highest safe clock rate
lessons:
  - id: numbers-and-gates
    title: Numbers and Combinational Logic
    cards:
      - title: Reading a bit pattern
        text: |
          In base $r$, the digits have the weights $1, r, r^2$ and so on. Each hexadecimal digit is four bits. Bits after a binary point weigh 1/2, 1/4 and so on.

          In **two's complement**, the top bit's weight is negative, so `1110` is $-8 + 4 + 2 = -2$. To negate a number, invert its bits and add 1. **Ones' complement** only inverts, so `1110` is −1. In **sign-magnitude**, the top bit is just a sign, so `1110` is −6.
      - title: Carry is not overflow
        text: |
          Eight bits of two's complement hold −128 to 127. To widen a number, copy its sign bit into the new places. To subtract, add the negative.

          A **carry** out of the top bit matters only for unsigned numbers. Signed **overflow** happens when two addends have the same sign and their stored sum has the other. In hexadecimal, `70` plus `20` gives `90` with no carry. Yet two positives have produced a negative, so it overflowed.
      - title: Gates, multiplexers and decoders
        text: |
          Label each gate's output in turn. A bubble inverts, and XOR gives 1 when its inputs differ. The circuit below makes $\overline{AB} + C$. For a tangled circuit, fix one input at 0 and then at 1, and see what is left.

          A **multiplexer** passes the data input whose number is on its select lines. A **decoder** activates the one output whose number is on its inputs; an active-low output goes to 0 when chosen. A **minterm** is one row of the truth table: for $F(A, B, C)$, minterm 6 is $AB\overline{C}$.
        figures:
          - alt: A and B feed a NAND gate. Its output and C feed an OR gate.
            circuit: |
              NAND 0,0
              label 0,-0.25 A
              label 0,0.25 B
              wire 0,1 1,1 1,0.5
              label 0,1 C
              OR 1,0.25
              label 2,0.25 F
    problems:
      - id: one-byte-four-ways
        title: One byte in four codes
        skill: 1
        variants:
          - {n: 180}
          - {n: 217}
          - {n: 166}
        prompt: |
          An 8-bit register holds `@{hex(n, 2)}` in hexadecimal. Match each way of reading it to the decimal value that results.
        match:
          - left: Unsigned
            right: '$@{n}$'
            why: The top bit counts as +128.
          - left: Two's complement
            right: '$@{n - 256}$'
            why: The top bit counts as −128.
          - left: Ones' complement
            right: '$@{n - 255}$'
            why: Inverting every bit gives the magnitude, @{255 - n}.
          - left: Sign-magnitude
            right: '$@{128 - n}$'
            why: The top bit is only a minus sign in front of the other seven.
        steps:
          - title: Expand the digits into bits
            text: |
              Four bits for each digit give `@{bin(n, 8)}`. The top bit is 1, and the lower seven are worth @{n - 128}.
          - title: Give the top bit each code's weight
            text: |
              It is +128 when unsigned, −128 in two's complement and −127 in ones' complement.
              $$\begin{aligned} 128 + @{n - 128} &= @{n} \\ -128 + @{n - 128} &= @{n - 256} \\ -127 + @{n - 128} &= @{n - 255} \end{aligned}$$
          - title: Read it once more as a bare sign
            text: |
              In sign-magnitude, the top bit has no weight. It turns @{n - 128} into $@{128 - n}$.
        takeaway: The common integer codes differ only in what the top bit means.
      - id: signed-fixed-point
        title: A signed fixed-point reading
        skill: 1
        variants:
          - {n: 3740}
          - {n: 3912}
          - {n: 3508}
        prompt: |
          A temperature sensor reports degrees Celsius as a 12-bit two's complement number, with four of the bits after the binary point. It returns `@{hex(n, 3)}` in hexadecimal. What is the temperature?
        number:
          answer: (n - 4096) / 16
          unit: °C
          slips:
            - value: n / 16
              why: That reads the word as unsigned, but its top bit is 1, so it is negative.
            - value: (2048 - n) / 16
              why: That reads the lower 11 bits as the magnitude, which is sign-magnitude coding.
            - value: (n - 4095) / 16
              why: That inverts the bits without adding 1 in the last place.
        verify: near(answer, -128 + sumOf(f(k) = mod(floor(n / 2^k), 2) * 2^(k - 4), 0, 10))
        steps:
          - title: Write out the bits and check the sign
            text: |
              The word is `@{bin(n, 12)}`. Its top bit is 1, so the temperature is below zero.
          - title: Negate the word as a whole number
            text: |
              Ignore the point for now. Inverting the bits and adding 1 gives `@{bin(4096 - n, 12)}`, which is @{4096 - n}.
          - title: Put the binary point back
            text: |
              With four fraction bits, each count is one sixteenth of a degree.
              $$-\frac{@{4096 - n}}{16} = @{(n - 4096) / 16}$$
        takeaway: Read a fixed-point word as an integer, then divide by two for each fraction bit.
      - id: three-gate-function
        title: The function of three gates
        skill: 2
        prompt: |
          Which expression equals the output $F$ of this circuit?
        figures:
          - alt: A and B feed a NAND gate. B and C feed a NOR gate. The two outputs feed an XOR gate, whose output is F.
            circuit: |
              label 0,-0.25 A
              wire 0,-0.25 0.75,-0.25
              NAND 0.75,0
              label 0,0.75 B
              wire 0,0.75 0.5,0.75
              wire 0.75,0.25 0.5,0.25 0.5,1.25 0.75,1.25
              NOR 0.75,1.5
              label 0,1.75 C
              wire 0,1.75 0.75,1.75
              wire 1.75,0 2,0 2,0.5
              wire 1.75,1.5 2,1.5 2,1
              XOR 2,0.75
              label 3,0.75 F
        choice:
          right: $\overline{A}B + \overline{B}C$
          wrong:
            - text: $AB + \overline{B}\,\overline{C}$
              why: That is the complement of $F$, which comes from overlooking one of the two inverting bubbles.
            - text: $\overline{A} + \overline{B}$
              why: That reads the last gate as OR. An XOR gives 0 when both of its inputs are 1.
            - text: $\overline{A}BC + AB\overline{C}$
              why: That expands the NOR as $\overline{B} + \overline{C}$. Breaking the bar must also turn the OR into an AND.
        verify: >-
          form =
          answer == "$\overline{A}B + \overline{B}C$" ? "(1 - A)*B + (1 - B)*C" :
          answer == "$AB + \overline{B}\,\overline{C}$" ? "A*B + (1 - B)*(1 - C)" :
          answer == "$\overline{A} + \overline{B}$" ? "(1 - A) + (1 - B)" :
          "(1 - A)*B*C + A*B*(1 - C)";
          ok(A, B, C) = (at(form, {A:A, B:B, C:C}) > 0) == ((not (A and B)) xor (not (B or C))); countOf(f(k) = ok(floor(k / 4), mod(floor(k / 2), 2), mod(k, 2)), 0, 7) == 8
        steps:
          - title: Write each gate's output
            text: |
              The upper gate is a NAND and the lower a NOR, and an XOR compares them.
              $$F = \overline{AB} \oplus \overline{B + C}$$
          - title: Fix the shared input at each value
            text: |
              With $B = 1$, the NOR gives 0, so the XOR passes the NAND's output, $\overline{A}$.

              With $B = 0$, the NAND gives 1, so the XOR inverts the NOR's output, turning $\overline{C}$ into $C$.
          - title: Join the two cases
            text: |
              AND each result with the condition under which it holds.
              $$F = \overline{A}B + \overline{B}C$$
        takeaway: An XOR passes one input when the other is 0, and inverts it when the other is 1.
      - id: sum-and-flags
        title: A sum and its flags
        skill: 1
        variants:
          - {a: 156, b: 181, key: both}
          - {a: 93, b: 74, key: over}
          - {a: 217, b: 198, key: carry}
          - {a: 167, b: 60, key: none}
        let:
          sa: 'a > 127 ? a - 256 : a'
          sb: 'b > 127 ? b - 256 : b'
          s: mod(a + b, 256)
          ss: 's > 127 ? s - 256 : s'
        prompt: |
          An 8-bit adder adds the hexadecimal values `@{hex(a, 2)}` and `@{hex(b, 2)}`, with no carry in. The flag $C$ is the carry out of the top bit, and $V$ shows two's complement overflow. What are the flags afterward?
        choice:
          pick: key
          options:
            - id: none
              text: $C = 0$ and $V = 0$
              why: That needs the sum to fit both ways, but as unsigned it is @{a + b} and as signed it is $@{sa + sb}$.
            - id: over
              text: $C = 0$ and $V = 1$
              why: That happens only when two positive operands give a negative result. Here `@{hex(a, 2)}` is already negative.
            - id: carry
              text: $C = 1$ and $V = 0$
              why: That needs an unsigned sum above 255 and a signed sum in range. They are @{a + b} and $@{sa + sb}$.
            - id: both
              text: $C = 1$ and $V = 1$
              why: Carry and overflow are separate tests. Both are set only when two negative operands give a result whose top bit is 0.
        verify: c8 = floor((a + b) / 256); c7 = floor((mod(a, 128) + mod(b, 128)) / 128); answer == ["none", "over", "carry", "both"][2 * c8 + bitXor(c7, c8) + 1]
        steps:
          - title: Add the operands as unsigned numbers
            text: |
              A carry leaves the top bit when the total passes 255.
              $$@{a} + @{b} = @{a + b}$$
              So $C = @{a + b > 255 ? 1 : 0}$, and the register keeps `@{hex(s, 2)}`.
          - title: Add them again as signed numbers
            text: |
              A byte of `80` or more stands for its unsigned value minus 256.
              $$@{sa} + @{par(sb)} = @{sa + sb}$$
          - title: Compare the true sum with what is stored
            text: |
              Read as two's complement, `@{hex(s, 2)}` is $@{ss}$. That @{ss == sa + sb ? "is" : "is not"} the true sum, so $V = @{ss == sa + sb ? 0 : 1}$.
        takeaway: Carry says that the unsigned sum did not fit, and overflow says that the signed sum did not.
      - id: mixed-width-subtraction
        title: Subtracting numbers of different widths
        skill: 1
        kind: chain
        variants:
          - {x: 3898, y: 156}
          - {x: 3621, y: 203}
          - {x: 3780, y: 169}
        let:
          sx: x - 4096
          sy: y - 256
          d: sx - sy
        prompt: |
          In hexadecimal, $X$ is the 12-bit two's complement number `@{hex(x, 3)}`, and $Y$ is the 8-bit two's complement number `@{hex(y, 2)}`. Which is $X - Y$ as a 12-bit two's complement number?
        choice:
          show: '`@{hex(it, 3)}`'
          right: {value: 4096 + d}
          wrong:
            - value: x - y
              why: That pads $Y$ with zeros, which turns $@{sy}$ into +@{y}. Its sign bit must be copied instead.
            - value: 4095 + d
              why: That inverts $Y$ but does not add the 1 that completes its negation.
            - value: 4096 + sx + sy
              why: That extends $Y$ correctly and then adds it. Subtraction needs it to be negated first.
        verify: bitAnd(answer + bitOr(y, 3840), 4095) == x
        steps:
          - title: Bring both numbers to the same width
            text: |
              $Y$ is `@{bin(y, 8)}`. Its sign bit is 1, so the four new bits are ones, giving `@{hex(y + 3840, 3)}`.
          - title: Negate it and add
            text: |
              Inverting gives `@{hex(255 - y, 3)}`, and adding 1 gives `@{hex(-sy, 3)}`. Then `@{hex(x, 3)}` plus `@{hex(-sy, 3)}` is `@{hex(4096 + d, 3)}`.
          - title: Check in decimal
            text: |
              The operands are $@{sx}$ and $@{sy}$.
              $$@{sx} - (@{sy}) = @{d}$$
              The result reads as $@{4096 + d} - 4096 = @{d}$, which agrees.
        takeaway: Sign-extend the narrower operand before any two's complement arithmetic.
      - id: multiplexer-minterms
        title: The function built by a multiplexer
        skill: 2
        kind: chain
        prompt: |
          In the 4-to-1 multiplexer shown, $S_1$ is the more significant select input. With $A$ as the most significant variable, which is $F(A, B, C)$?
        figures:
          - alt: A multiplexer has C on input I0, logic 1 on I1, C through an inverter on I2, and logic 0 on I3. A drives S1 and B drives S0. The output is F.
            circuit: |
              box 1.5,0 3,2.75
              pin 1.5,0.5 I0
              pin 1.5,1 I1
              pin 1.5,1.5 I2
              pin 1.5,2 I3
              wire 0.25,0.5 1.5,0.5
              label 0.25,0.5 C
              wire 0.25,1 1.5,1
              label 0.25,1 1
              NOT 0.25,1.5
              wire 1.25,1.5 1.5,1.5
              label 0.25,1.5 C
              wire 0.25,2 1.5,2
              label 0.25,2 0
              pin 2,2.75 S1
              pin 2.5,2.75 S0
              wire 2,2.75 2,3.25
              wire 2.5,2.75 2.5,3.25
              label 2,3.25 A
              label 2.5,3.25 B
              wire 3,1.25 3.5,1.25
              label 3.5,1.25 F
        choice:
          right: $\Sigma m(1, 2, 3, 4)$
          wrong:
            - text: $\Sigma m(1, 2, 4, 5)$
              why: That swaps the select lines, so that $A = 0$ and $B = 1$ choose $I_2$ instead of $I_1$.
            - text: $\Sigma m(0, 2, 3, 5)$
              why: That exchanges $C$ and $\overline{C}$. An input tied to $C$ gives the odd minterm of its pair.
            - text: $\Sigma m(0, 5, 6, 7)$
              why: Those are the rows where $F$ is 0. They belong in a list of maxterms, not minterms.
        verify: >-
          form =
          answer == "$\Sigma m(1, 2, 3, 4)$" ? [1, 2, 3, 4] :
          answer == "$\Sigma m(1, 2, 4, 5)$" ? [1, 2, 4, 5] :
          answer == "$\Sigma m(0, 2, 3, 5)$" ? [0, 2, 3, 5] :
          [0, 5, 6, 7];
          out(k) = [mod(k, 2), 1, 1 - mod(k, 2), 0][floor(k / 2) + 1]; sum(map(form, g(k) = 2^k)) == sumOf(f(k) = out(k) * 2^k, 0, 7)
        steps:
          - title: Find the input chosen by each select code
            text: |
              The pair $AB$, read as a binary number, picks the data input. Each code covers two minterms, one for each value of $C$.

              | $AB$ | $F$ | Minterms |
              |---|---|---|
              | 00 | $C$ | 0 and 1 |
              | 01 | 1 | 2 and 3 |
              | 10 | $\overline{C}$ | 4 and 5 |
              | 11 | 0 | 6 and 7 |
          - title: Keep the minterms that make the output 1
            text: |
              $C$ is the least significant bit. So $C$ keeps the odd minterm of its pair, 1, and $\overline{C}$ keeps the even one, 4. The constant 1 keeps both 2 and 3.
          - title: Collect them
            text: |
              The constant 0 adds nothing.
              $$F = \Sigma m(1, 2, 3, 4)$$
        takeaway: Each data input of a multiplexer decides one block of rows in the truth table.
      - id: active-low-decoder
        title: A decoder with one gate
        skill: 2
        kind: chain
        prompt: |
          An enabled 3-to-8 decoder has **active-low** outputs $Y_0$ to $Y_7$. Its inputs are $A$ (most significant), $B$ and $C$. The outputs $Y_0$, $Y_2$, $Y_6$ and $Y_7$ feed a four-input **AND** gate. Which expression equals the gate's output?
        choice:
          right: $\overline{A}C + A\overline{B}$
          wrong:
            - text: $\overline{A}\,\overline{C} + AB$
              why: That is the sum of minterms 0, 2, 6 and 7, which a NAND gate would give. With AND, they are the zeros.
            - text: $A\overline{C} + \overline{B}C$
              why: That finds the right minterm numbers but reads them with $C$ as the most significant bit.
            - text: $\overline{A}\,\overline{C} + BC$
              why: That takes the wired outputs as the ones of the function, and also reverses the order of the inputs.
        verify: >-
          form =
          answer == "$\overline{A}C + A\overline{B}$" ? "(1 - A)*C + A*(1 - B)" :
          answer == "$\overline{A}\,\overline{C} + AB$" ? "(1 - A)*(1 - C) + A*B" :
          answer == "$A\overline{C} + \overline{B}C$" ? "A*(1 - C) + (1 - B)*C" :
          "(1 - A)*(1 - C) + B*C";
          ok(k) = (at(form, {A:floor(k / 4), B:mod(floor(k / 2), 2), C:mod(k, 2)}) > 0) == (k != 0 and k != 2 and k != 6 and k != 7); countOf(ok, 0, 7) == 8
        steps:
          - title: Find when the gate's output is 0
            text: |
              Only the selected decoder output is low, and one low input forces an AND gate to 0. So the function is 0 for the codes 0, 2, 6 and 7.
          - title: List the remaining codes
            text: |
              For 1, 3, 4 and 5, all four gate inputs stay high. As values of $ABC$, these are `001`, `011`, `100` and `101`.
          - title: Merge codes that differ in one bit
            text: |
              The first two differ only in $B$, and the last two only in $C$.
              $$F = \overline{A}C + A\overline{B}$$
        takeaway: ANDing active-low decoder outputs lists a function's zeros, and NANDing them lists its ones.
  - id: minimizing-and-timing
    title: Minimization, Hazards and Timing
    cards:
      - title: Boolean algebra
        text: |
          **De Morgan's laws** break a bar and change the operator beneath it:
          $$\overline{XY} = \overline{X} + \overline{Y}$$
          $$\overline{X + Y} = \overline{X}\,\overline{Y}$$
          Two terms that differ in one variable merge, as in $XY + X\overline{Y} = X$. The terms $XY$ and $\overline{X}Z$ have the **consensus** $YZ$: drop the variable that appears both ways, and AND what remains. It can be added or removed without changing the function, and adding it sometimes lets other terms merge.
      - title: Karnaugh maps
        text: |
          Rows and columns run 00, 01, 11, 10, so that neighbors differ in one bit. Opposite edges are neighbors too. Cover the ones with the fewest, largest groups of 1, 2, 4 or 8 cells, and keep the variables that are constant in each. A don't-care (X) may be included where it helps.

          Minterms 9, 11, 13 and 15 of $F(A, B, C, D)$ group as $AD$. For a **product of sums**, group the zeros and complement: zeros in those cells give the factor $\overline{A} + \overline{D}$.
      - title: Static hazards
        text: |
          In an AND-OR circuit, the output can dip to 0 for a moment when one input change turns off one AND gate and turns on another. That is a **static-1 hazard**. On a map, it is a pair of neighboring ones that no single group covers.

          For $XY + \overline{X}Z$, it occurs when $X$ changes with $Y$ and $Z$ both 1. Adding the consensus term $YZ$ holds the output up through the change.
      - title: Setup and hold
        text: |
          Data leaves one flip-flop $t_{cq}$ after a clock edge, and must reach the next one a setup time before the following edge. If the receiving clock is late by the skew $t_k$, the **slowest** path needs
          $$T + t_k \ge t_{cq} + t_\text{logic} + t_{su}$$
          The **fastest** path must not race through and spoil the old data during the hold time:
          $$t_{cq} + t_\text{logic} \ge t_h + t_k$$
          With no skew, delays of 2, 7 and 1 ns allow 100 MHz. In a **ripple** counter, each stage clocks the next, so the flip-flop delays add.
    problems:
      - id: simplify-with-de-morgan
        title: Simplifying a complemented product
        skill: 3
        prompt: |
          Which expression is equivalent to this function?
          $$F = \overline{(A + \overline{B})(\overline{A} + C)} + BC$$
        choice:
          right: $B + A\overline{C}$
          wrong:
            - text: $B + \overline{A}\,\overline{C}$
              why: That complements each variable under the long bar but leaves the ANDs and ORs unchanged.
            - text: $\overline{A}B + A\overline{C}$
              why: That discards $BC$ as a consensus term, but the consensus of the other two is $B\overline{C}$.
            - text: $BC$
              why: That keeps the AND between the two complemented brackets, so they cancel. Breaking the bar turns it into OR.
        verify: >-
          form =
          answer == "$B + A\overline{C}$" ? "B + A*(1 - C)" :
          answer == "$B + \overline{A}\,\overline{C}$" ? "B + (1 - A)*(1 - C)" :
          answer == "$\overline{A}B + A\overline{C}$" ? "(1 - A)*B + A*(1 - C)" :
          "B*C";
          ok(A, B, C) = (at(form, {A:A, B:B, C:C}) > 0) == ((not ((A or not B) and (not A or C))) or (B and C)); countOf(f(k) = ok(floor(k / 4), mod(floor(k / 2), 2), mod(k, 2)), 0, 7) == 8
        steps:
          - title: Break the long bar with De Morgan's laws
            text: |
              The complemented product becomes a sum, and each complemented bracket becomes a product.
              $$F = \overline{A}B + A\overline{C} + BC$$
          - title: Add a consensus term that merges
            text: |
              The first two terms hold $A$ both ways, so their consensus $B\overline{C}$ can be added freely. It merges with $BC$ to make $B$.
              $$F = \overline{A}B + A\overline{C} + B$$
          - title: Remove what is now covered
            text: |
              Whenever $\overline{A}B$ is 1, so is $B$.
              $$F = B + A\overline{C}$$
        takeaway: Adding a redundant consensus term can open the way to a shorter expression.
      - id: ripple-counter-rate
        title: Clock limit of a decoded ripple counter
        skill: 6
        variants:
          - {M: 64, t: 9, g: 6, su: 4}
          - {M: 256, t: 5, g: 7, su: 3}
          - {M: 32, t: 14, g: 8, su: 5}
        let:
          n: log2(M)
          T: n * t + g + su
        prompt: |
          A modulo-@{M} binary ripple counter uses flip-flops with a clock-to-output delay of @{t} ns. Its outputs feed a decoder with a delay of @{g} ns. A register with a setup time of @{su} ns captures the decoded count on the next edge of the counter's input clock. What is the highest clock frequency at which every count is captured correctly?
        number:
          answer: 1000 / T
          decimals: 1
          unit: MHz
          slips:
            - value: 1000 / (t + g + su)
              why: That counts one flip-flop delay, as in a synchronous counter. Ripple stages change one after another.
            - value: 1000 / (n * t)
              why: That lets the counter settle but leaves no time for the decoder or the register's setup.
        verify: near(1000 / answer - su - g, iterate(f(x) = x + t, 0, countOf(h(k) = 2^k < M, 0, 20)))
        steps:
          - title: Find the longest chain of changes
            text: |
              The counter has $\log_2 @{M} = @{n}$ stages. When it rolls over, each stage triggers the next, so all @{n} delays add.
          - title: Add the rest of the path
            text: |
              The decoder and the setup time follow the last stage, and all must fit in one period.
              $$T = @{n}(@{t}) + @{g} + @{su} = @{T}\ \text{ns}$$
          - title: Convert the period to a frequency
            text: |
              A period of 1 ns would be 1,000 MHz.
              $$f = \frac{1000}{@{T}} \approx @{fix(1000 / T, 1)}\ \text{MHz}$$
        takeaway: A ripple counter needs one flip-flop delay for each stage before its count is valid.
      - id: minimal-product-of-sums
        title: A minimal product of sums
        skill: 3
        kind: chain
        prompt: |
          The function $F(A, B, C, D)$, with $A$ most significant, is 1 for the minterms 0, 1, 3, 8, 9, 11, 12, 13 and 15, and is 0 otherwise. Which is its minimal product-of-sums form?
        choice:
          right: $(A + \overline{B})(\overline{C} + D)$
          wrong:
            - text: $(\overline{A} + B)(C + \overline{D})$
              why: That groups the zeros correctly but does not complement each variable when turning the groups into sums.
            - text: $(A + \overline{B})(\overline{C} + \overline{D})$
              why: That fills the columns in counting order, which puts cells 2, 6, 10 and 14 under `11` instead of `10`.
            - text: $(\overline{A} + B)(\overline{C} + D)$
              why: The first factor is 0 when $A = 1$ and $B = 0$, which wipes out minterms 8, 9 and 11 instead of cells 4 to 7.
        verify: >-
          form =
          answer == "$(A + \overline{B})(\overline{C} + D)$" ? "(A + 1 - B)*(1 - C + D)" :
          answer == "$(\overline{A} + B)(C + \overline{D})$" ? "(1 - A + B)*(C + 1 - D)" :
          answer == "$(A + \overline{B})(\overline{C} + \overline{D})$" ? "(A + 1 - B)*(2 - C - D)" :
          "(1 - A + B)*(1 - C + D)";
          sumOf(f(k) = min(1, at(form, {A:floor(k / 8), B:mod(floor(k / 4), 2), C:mod(floor(k / 2), 2), D:mod(k, 2)})) * 2^k, 0, 15) == sum(map([0, 1, 3, 8, 9, 11, 12, 13, 15], "2^x"))
        steps:
          - title: Map the function and look at its zeros
            text: |
              A product of sums is built from the missing minterms: 2, 4, 5, 6, 7, 10 and 14.

              ```text
              AB\CD  00 01 11 10
               00     1  1  1  0
               01     0  0  0  0
               11     1  1  1  0
               10     1  1  1  0
              ```
          - title: Group the zeros
            text: |
              They fill the row `01` and the column `10`, which makes two groups of four.
              $$\overline{F} = \overline{A}B + C\overline{D}$$
          - title: Complement the result
            text: |
              By De Morgan's laws, each product becomes a sum of the opposite literals.
              $$F = (A + \overline{B})(\overline{C} + D)$$
        takeaway: For a product of sums, group the zeros and complement every literal.
      - id: map-with-dont-cares
        title: A map with don't-care cells
        skill: 3
        prompt: |
          The function $F(A, B, C, D)$, with $A$ most significant, is 1 for the minterms 0, 2, 5, 8, 13, 14 and 15. Minterms 7, 10 and 11 are don't-cares, and the rest are 0. Which is a minimal sum of products for $F$?
        choice:
          right: $\overline{B}\,\overline{D} + BD + AC$
          wrong:
            - text: $\overline{B}\,\overline{D} + BD + AB$
              why: That groups the whole row `11`, but its cell 12 is a 0 and not a don't-care.
            - text: $\overline{B}\,\overline{D} + BD + C\overline{D}$
              why: That covers minterm 14 with the whole column `10`, which includes the 0 in cell 6.
            - text: $\overline{B}\,\overline{D} + BD + AD$
              why: That reads the last two columns as sharing $D$, but they share $C$. It misses minterm 14 and takes in cell 9.
        verify: >-
          form =
          answer == "$\overline{B}\,\overline{D} + BD + AC$" ? "(1 - B)*(1 - D) + B*D + A*C" :
          answer == "$\overline{B}\,\overline{D} + BD + AB$" ? "(1 - B)*(1 - D) + B*D + A*B" :
          answer == "$\overline{B}\,\overline{D} + BD + C\overline{D}$" ? "(1 - B)*(1 - D) + B*D + C*(1 - D)" :
          "(1 - B)*(1 - D) + B*D + A*D";
          bitOr(sumOf(f(k) = min(1, at(form, {A:floor(k / 8), B:mod(floor(k / 4), 2), C:mod(floor(k / 2), 2), D:mod(k, 2)})) * 2^k, 0, 15), 2^7 + 2^10 + 2^11) == sum(map([0, 2, 5, 8, 13, 14, 15, 7, 10, 11], "2^x"))
        steps:
          - title: Place the ones and don't-cares on a map
            text: |
              Both axes run in Gray-code order, so the last two rows and columns are out of counting order.

              ```text
              AB\CD  00 01 11 10
               00     1  0  0  1
               01     0  1  X  0
               11     0  1  1  1
               10     1  0  X  X
              ```
          - title: Take the groups that have no alternative
            text: |
              Minterm 0's largest group is the four corners, using the X in cell 10. That gives $\overline{B}\,\overline{D}$. Minterm 5's is the center square, using the X in cell 7. That gives $BD$.
          - title: Cover what is left
            text: |
              Only minterm 14 remains. Its row and its column each hold a 0, but the lower right square of cells 10, 11, 14 and 15 does not.
              $$F = \overline{B}\,\overline{D} + BD + AC$$
        takeaway: A group may take in don't-cares and wrap around the edges, but it may never include a zero.
      - id: cover-the-hazards
        title: Removing static hazards
        skill: 6
        kind: chain
        prompt: |
          A two-level AND-OR circuit, with inverters on its inputs, implements
          $$F = A\overline{B} + BC + \overline{A}\,\overline{D}$$
          Only one input changes at a time. Which two product terms should be added to remove every static-1 hazard without changing the function?
        choice:
          right: $AC$ and $\overline{B}\,\overline{D}$
          wrong:
            - text: $AC$ and $C\overline{D}$
              why: Those leave the function intact, but no term holds the output when $A$ changes with $B$, $C$ and $D$ all 0.
            - text: $\overline{A}C$ and $B\overline{D}$
              why: Those mix literals of $BC$ and $\overline{A}\,\overline{D}$, which have no opposed variable. They add new ones, such as at `0011`.
            - text: $C\overline{D}$ and $\overline{B}\,\overline{D}$
              why: Both terms are off when $D = 1$, so the output can still dip when $B$ changes with $A$, $C$ and $D$ all 1.
        verify: >-
          form =
          answer == "$AC$ and $\overline{B}\,\overline{D}$" ? "8*A*C + 16*(1 - B)*(1 - D)" :
          answer == "$AC$ and $C\overline{D}$" ? "8*A*C + 16*C*(1 - D)" :
          answer == "$\overline{A}C$ and $B\overline{D}$" ? "8*(1 - A)*C + 16*B*(1 - D)" :
          "8*C*(1 - D) + 16*(1 - B)*(1 - D)";
          base(A, B, C, D) = A * (1 - B) + 2 * B * C + 4 * (1 - A) * (1 - D) + at(form, {A:A, B:B, C:C, D:D}); gates(k) = base(floor(k / 8), mod(floor(k / 4), 2), mod(floor(k / 2), 2), mod(k, 2)); bad(p, q) = p > 0 and (mod(p, 8) == 0 or (q > 0 and bitAnd(p, q) == 0)); countOf(f(n) = bad(gates(mod(n, 16)), gates(bitXor(mod(n, 16), 2^floor(n / 16)))), 0, 63) == 0
        steps:
          - title: Find the variables that appear both ways
            text: |
              A glitch needs one gate to turn off as another turns on. $B$ does that to $A\overline{B}$ and $BC$, and $A$ does it to $A\overline{B}$ and $\overline{A}\,\overline{D}$.
          - title: Bridge the first handover
            text: |
              When $A$ and $C$ are both 1, those two terms reduce to $\overline{B} + B$. The term $AC$ stays at 1 while $B$ changes.
          - title: Bridge the second handover
            text: |
              When $B$ and $D$ are both 0, the function reduces to $A + \overline{A}$. The term $\overline{B}\,\overline{D}$ stays at 1 while $A$ changes. Both additions are consensus terms, so the truth table is the same.
        takeaway: Cover each handover between two product terms with their consensus.
      - id: clock-skew-limits
        title: Fastest clock with deliberate skew
        skill: 6
        kind: chain
        variants:
          - {c1: 1, c2: 2, l1: 1.5, l2: 7, su: 1, h: 0.5}
          - {c1: 0.6, c2: 1, l1: 0.8, l2: 4.2, su: 0.8, h: 0.4}
          - {c1: 2, c2: 3, l1: 2, l2: 11, su: 1.5, h: 1}
        let:
          sk: c1 + l1 - h
          T: c2 + l2 + su - sk
        prompt: |
          The clock reaches the second flip-flop through an adjustable delay.

          | Timing | Value (ns) |
          |---|---|
          | Clock to Q | @{c1} to @{c2} |
          | Logic | @{l1} to @{l2} |
          | Setup | @{su} |
          | Hold | @{h} |

          The delay is made as long as it can be without a hold violation. The highest clock frequency for this path is then most nearly:
        figures:
          - alt: The Q output of one D flip-flop passes through logic to the D input of a second. The clock drives the first directly and the second through a delay.
            circuit: |
              box 0.25,0 1.25,1.5
              pin 0.25,0.5 D [unused]
              pin 0.25,1 [clock]
              pin 1.25,0.5 Q
              Z 1.25,0.5 3,0.5 Logic
              box 3,0 4,1.5
              pin 3,0.5 D
              pin 3,1 [clock]
              pin 4,0.5 Q [unused]
              wire 0.25,1 0,1 0,2.5
              label 0,2.5 CLK
              Z 0,2 2.5,2 Delay [below]
              wire 2.5,2 2.5,1 3,1
        choice:
          show: '@{fix(it, 0)} MHz'
          right: {value: 1000 / T}
          wrong:
            - value: 1000 / (T + sk)
              why: That is the limit with no skew. A later capturing edge gives the data more time.
            - value: 1000 / (T + 2 * sk)
              why: That adds the skew to the period, which applies when the capturing clock is early.
            - value: 1000 / (T - h)
              why: That delays the clock by the whole of the fastest path, leaving no hold time after the edge.
        verify: need = c2 + l2 + su - 1000 / answer; near(c1 + l1 - need, h)
        steps:
          - title: Let the fastest path limit the skew
            text: |
              New data can arrive as soon as $@{c1} + @{l1} = @{c1 + l1}$ ns after the first flip-flop's edge. The delayed edge and its hold time must be over by then.
              $$t_k = @{c1 + l1} - @{h} = @{sk}\ \text{ns}$$
          - title: Let the slowest path limit the period
            text: |
              The slowest data needs $@{c2} + @{l2} + @{su} = @{T + sk}$ ns, setup included. It is given one period plus the skew.
              $$T = @{T + sk} - @{sk} = @{T}\ \text{ns}$$
          - title: Take the reciprocal
            text: |
              With the period in nanoseconds, 1,000 over it gives megahertz.
              $$f = \frac{1000}{@{T}} = @{fix(1000 / T, 0)}\ \text{MHz}$$
        takeaway: Delaying the capturing clock helps setup on the slowest path but endangers hold on the fastest.
  - id: sequential-logic
    title: Flip-Flops and State Machines
    cards:
      - title: One clock edge at a time
        text: |
          On a clock edge, a D flip-flop copies its input. A JK flip-flop follows this table.

          | $J$ | $K$ | Action |
          |---|---|---|
          | 0 | 0 | Hold |
          | 0 | 1 | Reset to 0 |
          | 1 | 0 | Set to 1 |
          | 1 | 1 | Toggle |

          Work out **every** input from the present state, then update all the flip-flops together. A right-shifting register that holds `0110`, with 1 at its serial input, becomes `1011`. Once a state repeats, the circuit is in a cycle, which need not include the state where it began.
      - title: Shortened counters
        text: |
          An $n$-bit binary counter has $2^n$ states. A gate can cut the cycle short by detecting one count.

          An **asynchronous** clear acts at once, so the detected count never lasts a clock period. Clearing on 6 leaves the six states 0 to 5. A **synchronous** clear or load waits for the next edge, so the detected count is a full state, and the same gate gives seven. A cycle of $M$ states repeats at the clock frequency divided by $M$.
      - title: From states to logic
        text: |
          In a Mealy diagram, each arrow is labeled **input/output**. Starting in P below, the inputs 1, 1, 0 give the outputs 1, 0, 0.

          To design the logic, list each state bit's present and next values. A D input is simply the next value. For JK:

          | Change | $J$ | $K$ |
          |---|---|---|
          | 0 to 0 | 0 | X |
          | 0 to 1 | 1 | X |
          | 1 to 0 | X | 1 |
          | 1 to 1 | X | 0 |

          X is a don't-care, and so is every unused state.
        figures:
          - alt: State P stays on input 0 with output 0, and goes to Q on input 1 with output 1. Q stays on input 1 with output 0, and returns to P on input 0 with output 0.
            graph: |
              digraph {
                rankdir=LR; node [shape=circle]
                P -> P [label="0/0"]; P -> Q [label="1/1"]; Q -> Q [label="1/0"]; Q -> P [label="0/0"]
              }
    problems:
      - id: loaded-counter-rate
        title: Output rate of a reloading counter
        skill: 4
        variants:
          - {f: 360, ld: 4, hi: 3, lo: 2}
          - {f: 560, ld: 3, hi: 3, lo: 1}
          - {f: 840, ld: 5, hi: 3, lo: 0}
        let:
          top: 2^hi + 2^lo
          M: top - ld + 1
        prompt: |
          A 4-bit binary up counter, $Q_3Q_2Q_1Q_0$, is clocked at @{f} kHz. A NAND gate with the inputs $Q_@{hi}$ and $Q_@{lo}$ drives its active-low **synchronous** load input. The parallel data inputs are wired to `@{bin(ld, 4)}`. In steady operation, at what frequency does the counter repeat its sequence?
        number:
          answer: f / M
          unit: kHz
          slips:
            - value: f / (M - 1)
              why: That drops the count of @{top}, as an asynchronous load would. A synchronous load waits for the next clock edge.
            - value: f / (top + 1)
              why: That restarts the count at zero, but the counter is loaded with @{ld}.
        verify: 'next(q) = (bitAnd(q, 2^hi) > 0 and bitAnd(q, 2^lo) > 0) ? ld : q + 1; near(f / answer, min(filter(1:16, g(k) = iterate(next, ld, k) == ld)))'
        steps:
          - title: Find the count that requests a load
            text: |
              Counting up from @{ld}, the first state with both $Q_@{hi}$ and $Q_@{lo}$ high is `@{bin(top, 4)}`, or @{top}.
          - title: Count the states in the cycle
            text: |
              The load takes effect on the next edge, so @{top} lasts a full period. The cycle runs from @{ld} to @{top} inclusive.
              $$@{top} - @{ld} + 1 = @{M}$$
          - title: Divide the clock by the cycle length
            text: |
              Each state takes one clock period.
              $$\frac{@{f}}{@{M}} = @{f / M}\ \text{kHz}$$
        takeaway: With a synchronous load, both the loaded count and the detected count belong to the cycle.
      - id: mealy-output-sequence
        title: Output of a Mealy machine
        skill: 5
        variants:
          - {n: 46}
          - {n: 53}
          - {n: 38}
        let:
          st: 'map(0:6, f(k) = ["A", "B", "C"][mod(floor(n / 2^(6 - k)), 3) + 1])'
          q: floor(n / 3)
          rev: sumOf(f(k) = mod(floor(n / 2^k), 2) * 2^(5 - k), 0, 5)
        prompt: |
          The machine shown starts in state A, and each arrow is labeled input/output. It receives the bits `@{bin(n, 6)}`, leftmost first. What is its output sequence, earliest bit first?
        figures:
          - alt: From A, 0/0 stays in A and 1/0 goes to B. From B, 0/0 goes to C and 1/1 goes to A. From C, 0/1 goes to B and 1/1 stays in C.
            graph: |
              digraph {
                rankdir=LR; nodesep=0.4; ranksep=0.8; node [shape=circle]
                A -> A [label="0/0"]; A -> B [label="1/0"]; B -> A [label="1/1"]
                B -> C [label="0/0"]; C -> B [label="0/1"]; C -> C [label="1/1"]
              }
        choice:
          show: '`@{bin(it, 6)}`'
          right: {value: q}
          wrong:
            - value: floor(q / 2)
              why: That delays each output by one clock. A Mealy output appears along with the input that causes it.
            - value: floor(rev / 3)
              why: That feeds in the bits from the right-hand end.
            - value: floor((n + 64) / 3)
              why: That uses the first bit to reach B and then feeds in all six from there. The first output is on the arrow that leaves A.
        verify: 'move(v, x) = [[1, 2, 3, 1, 2, 3][2 * v[1] - 1 + x], 2 * v[2] + [0, 0, 0, 1, 1, 1][2 * v[1] - 1 + x]]; answer == iterate(g(v, k) = move(v, mod(floor(n / 2^(6 - k)), 2)), [1, 0], 6)[2]'
        steps:
          - title: Follow one arrow for each input bit
            text: |
              From the present state, take the arrow whose label begins with that bit. The states visited are @{st[1]}, @{st[2]}, @{st[3]}, @{st[4]}, @{st[5]}, @{st[6]}, @{st[7]}.
          - title: Note the label on each arrow taken
            text: |
              A Mealy output belongs to the transition, not to the state.

              | From | Label | To |
              |---|---|---|
              | @{st[1]} | @{floor(n / 32)}/@{floor(q / 32)} | @{st[2]} |
              | @{st[2]} | @{mod(floor(n / 16), 2)}/@{mod(floor(q / 16), 2)} | @{st[3]} |
              | @{st[3]} | @{mod(floor(n / 8), 2)}/@{mod(floor(q / 8), 2)} | @{st[4]} |
              | @{st[4]} | @{mod(floor(n / 4), 2)}/@{mod(floor(q / 4), 2)} | @{st[5]} |
              | @{st[5]} | @{mod(floor(n / 2), 2)}/@{mod(floor(q / 2), 2)} | @{st[6]} |
              | @{st[6]} | @{mod(n, 2)}/@{mod(q, 2)} | @{st[7]} |
          - title: Read the outputs in order
            text: |
              The digits after the slashes, from the top down, are `@{bin(q, 6)}`.
        takeaway: In a Mealy machine, read each output from the arrow that leaves the present state.
      - id: feedback-shift-register
        title: A shift register with feedback
        skill: 4
        variants:
          - {s: 9}
          - {s: 7}
          - {s: 6}
        let:
          v: map(1:5, g(n) = iterate(f(x) = floor(x / 2) + 8 * mod(x + floor(x / 2), 2), s, n))
        prompt: |
          On each clock pulse, the register shown shifts one place to the right, and its serial input enters $Q_3$. It starts with $Q_3Q_2Q_1Q_0$ equal to `@{bin(s, 4)}`. What does it hold after five pulses?
        figures:
          - alt: A four-bit shift register has the outputs Q3, Q2, Q1 and Q0 from left to right. Q1 and Q0 feed an XOR gate, whose output is the serial input.
            circuit: |
              box 0.5,0 3.75,1
              pin 0.5,0.25 In
              pin 1,1 Q3 [unused]
              pin 1.75,1 Q2 [unused]
              pin 2.5,1 Q1
              pin 3.25,1 Q0
              wire 2.5,1 2.5,1.5 2,1.5
              wire 3.25,1 3.25,2 2,2
              XOR 2,1.75 [mirror]
              wire 1,1.75 0,1.75 0,0.25 0.5,0.25
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: 'v[5]'}
          wrong:
            - value: v[4]
              why: That counts the starting contents as the first pulse, and so stops one shift early.
            - value: iterate(f(x) = floor(x / 2) + 8 * min(1, mod(x, 4)), s, 5)
              why: That treats the gate as OR. An XOR feeds back 0 when both taps are 1.
            - value: floor(s / 2) + 8 * mod(s, 2)
              why: That feeds $Q_0$ straight back, as in a ring counter, and ignores the gate.
        verify: r = iterate(f(b) = [bitXor(b[3], b[4]), b[1], b[2], b[3]], [floor(s / 8), mod(floor(s / 4), 2), mod(floor(s / 2), 2), mod(s, 2)], 5); answer == 8 * r[1] + 4 * r[2] + 2 * r[3] + r[4]
        steps:
          - title: Write the rule for one pulse
            text: |
              The gate is an XOR, so the new left bit is 1 when the two right bits differ **before** the pulse. The old $Q_0$ drops out.
          - title: Apply the rule five times
            text: |
              Each row's input comes from the contents in the row above.

              | Pulse | Input | Contents |
              |---|---|---|
              | Start | None | `@{bin(s, 4)}` |
              | 1 | @{floor(v[1] / 8)} | `@{bin(v[1], 4)}` |
              | 2 | @{floor(v[2] / 8)} | `@{bin(v[2], 4)}` |
              | 3 | @{floor(v[3] / 8)} | `@{bin(v[3], 4)}` |
              | 4 | @{floor(v[4] / 8)} | `@{bin(v[4], 4)}` |
              | 5 | @{floor(v[5] / 8)} | `@{bin(v[5], 4)}` |
          - title: Check against the bits that were fed in
            text: |
              All the starting bits have now left. The register must hold the last four inputs, newest on the left, and reading the input column upward does give `@{bin(v[5], 4)}`.
        takeaway: Work out a register's feedback bit from the old contents, and only then shift.
      - id: d-input-from-table
        title: Next-state logic from a table
        skill: 5
        kind: chain
        prompt: |
          A state machine with the input $X$ keeps its state $Q_1Q_0$ in two D flip-flops. The table gives the next state.

          | $Q_1Q_0$ | $X = 0$ | $X = 1$ |
          |---|---|---|
          | 00 | 00 | 01 |
          | 01 | 10 | 01 |
          | 10 | 00 | 11 |
          | 11 | 10 | 01 |

          Which expression gives $D_1$, the input of the $Q_1$ flip-flop?
        choice:
          right: $Q_0\overline{X} + Q_1\overline{Q_0}X$
          wrong:
            - text: $Q_0\overline{X} + Q_1X$
              why: That groups states 10 and 11 for $X = 1$, but state 11 then goes to 01, whose left bit is 0.
            - text: $Q_0X + Q_1\overline{Q_0}\,\overline{X}$
              why: That exchanges the two input columns. The column for $X = 0$ belongs with $\overline{X}$.
            - text: $\overline{Q_1}Q_0\overline{X} + Q_1\overline{Q_0}X$
              why: That omits state 11 with $X = 0$. A D input must be 1 to keep a bit at 1, as well as to set it.
        verify: >-
          form =
          answer == "$Q_0\overline{X} + Q_1\overline{Q_0}X$" ? "B*(1 - X) + A*(1 - B)*X" :
          answer == "$Q_0\overline{X} + Q_1X$" ? "B*(1 - X) + A*X" :
          answer == "$Q_0X + Q_1\overline{Q_0}\,\overline{X}$" ? "B*X + A*(1 - B)*(1 - X)" :
          "(1 - A)*B*(1 - X) + A*(1 - B)*X";
          countOf(f(k) = at(form, {A:floor(k / 4), B:mod(floor(k / 2), 2), X:mod(k, 2)}) == floor([0, 1, 2, 1, 0, 3, 2, 1][k + 1] / 2), 0, 7) == 8
        steps:
          - title: Find the entries whose left bit is 1
            text: |
              A D flip-flop's input must equal its next value. The next $Q_1$ is 1 from state 01 with $X = 0$, from 11 with $X = 0$, and from 10 with $X = 1$.
          - title: Merge the entries that are neighbors
            text: |
              The first two differ only in $Q_1$, so together they give $Q_0\overline{X}$.
          - title: Add the entry that stands alone
            text: |
              The third differs from each of the others in at least two variables, so it keeps all three.
              $$D_1 = Q_0\overline{X} + Q_1\overline{Q_0}X$$
        takeaway: A D flip-flop's input equation is its own column of the next-state table, minimized.
      - id: jk-counter-after-many-pulses
        title: A JK circuit after many pulses
        skill: 4
        kind: chain
        variants:
          - {N: 18}
          - {N: 13}
          - {N: 20}
        let:
          cyc: '[5, 3, 4]'
          r: mod(N, 3)
        prompt: |
          Three JK flip-flops share one clock and have these inputs.

          | Flip-flop | $J$ | $K$ |
          |---|---|---|
          | $Q_2$ | $Q_1$ | $Q_0$ |
          | $Q_1$ | $Q_0$ | 1 |
          | $Q_0$ | 1 | $\overline{Q_2}$ |

          The state $Q_2Q_1Q_0$ starts at `000`. What is it after @{N} clock pulses?
        choice:
          show: '`@{bin(it, 3)}`'
          right: {value: 'cyc[r + 1]'}
          wrong:
            - value: mod(N, 6)
              why: That assumes that all six states repeat. The circuit never returns to `000`, `001` or `010`.
            - value: cyc[mod(N - 1, 3) + 1]
              why: That is the state after @{N - 1} pulses, which comes from counting `000` as the first pulse.
            - value: cyc[mod(N + 1, 3) + 1]
              why: That starts the cycle at pulse 2, but the circuit first reaches `101` at pulse 3.
        verify: jk(q, J, K) = J * (1 - q) + (1 - K) * q; s = iterate(f(b) = [jk(b[1], b[2], b[3]), jk(b[2], b[3], 1), jk(b[3], 1, 1 - b[1])], [0, 0, 0], N); answer == 4 * s[1] + 2 * s[2] + s[3]
        steps:
          - title: Trace the circuit until a state repeats
            text: |
              Find the $JK$ pairs for $Q_2$, $Q_1$ and $Q_0$ from the old state, then apply them together. The first row starts from `000`.

              | Pulse | $JK$ pairs | New state |
              |---|---|---|
              | 1 | `00 01 11` | `001` |
              | 2 | `01 11 11` | `010` |
              | 3 | `10 01 11` | `101` |
              | 4 | `01 11 10` | `011` |
              | 5 | `11 11 11` | `100` |
              | 6 | `00 01 10` | `101` |
          - title: Identify the cycle
            text: |
              Pulse 6 repeats pulse 3. From then on the circuit loops through `101`, `011` and `100`, and it is at `101` after every multiple of three pulses.
          - title: Find the place in the cycle
            text: |
              Dividing @{N} by 3 leaves a remainder of @{r}. Going @{plural(r, "step")} on from `101` gives `@{bin(cyc[r + 1], 3)}`.
        takeaway: Trace a counter until a state repeats, because its cycle may not include the starting state.
      - id: jk-inputs-from-diagram
        title: JK inputs for a five-state counter
        skill: 5
        kind: chain
        prompt: |
          A synchronous counter made of JK flip-flops must step through the states $Q_2Q_1Q_0$ shown. The unused states are don't-cares. Which inputs work for the $Q_1$ flip-flop?
        figures:
          - alt: The states run 000, 010, 011, 110, 101, and back to 000.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                a [label="000", pos="0,0.9!"]; b [label="010", pos="1.1,0.9!"]; c [label="011", pos="2.2,0.9!"]
                d [label="110", pos="1.65,0!"]; f [label="101", pos="0.55,0!"]
                a -> b -> c -> d -> f -> a
              }
        choice:
          right: $J_1 = \overline{Q_0}$ and $K_1 = Q_2$
          wrong:
            - text: $J_1 = \overline{Q_0}$ and $K_1 = \overline{Q_2}$
              why: That makes $K_1$ equal the next value of the bit. It must be 1 when the bit is to fall.
            - text: $J_1 = Q_2$ and $K_1 = \overline{Q_0}$
              why: That exchanges the roles of $J$ and $K$, so $Q_1$ would not rise from state `000`.
            - text: $J_1 = \overline{Q_2}$ and $K_1 = \overline{Q_0}$
              why: That checks only the states where $Q_1$ changes. It would also reset $Q_1$ from `010`, where the bit must hold.
        verify: >-
          form =
          answer == "$J_1 = \overline{Q_0}$ and $K_1 = Q_2$" ? "(1 - C)*(1 - B) + (1 - A)*B" :
          answer == "$J_1 = \overline{Q_0}$ and $K_1 = \overline{Q_2}$" ? "(1 - C)*(1 - B) + A*B" :
          answer == "$J_1 = Q_2$ and $K_1 = \overline{Q_0}$" ? "A*(1 - B) + C*B" :
          "(1 - A)*(1 - B) + C*B";
          seq = [0, 2, 3, 6, 5, 0]; countOf(f(k) = at(form, {A:floor(seq[k] / 4), B:mod(floor(seq[k] / 2), 2), C:mod(seq[k], 2)}) == mod(floor(seq[k + 1] / 2), 2), 1, 5) == 5
        steps:
          - title: List what the middle bit must do from each state
            text: |
              While the bit is 0, only $J$ matters. While it is 1, only $K$ matters.

              | State | $Q_1$ | $J_1$ | $K_1$ |
              |---|---|---|---|
              | `000` | 0 to 1 | 1 | X |
              | `010` | 1 to 1 | X | 0 |
              | `011` | 1 to 1 | X | 0 |
              | `110` | 1 to 0 | X | 1 |
              | `101` | 0 to 0 | 0 | X |
          - title: Fit a signal to the J column
            text: |
              It must be 1 at `000` and 0 at `101`. Either $\overline{Q_0}$ or $\overline{Q_2}$ does that.
          - title: Fit a signal to the K column
            text: |
              It must be 1 at `110`, and 0 at both `010` and `011`. Only $Q_2$ separates those states, so $J_1 = \overline{Q_0}$ with $K_1 = Q_2$ works.
        takeaway: Find J from the states where a bit is 0, and K from the states where it is 1.
