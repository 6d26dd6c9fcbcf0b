skills:
  - Move whole numbers between binary, octal, decimal and hexadecimal
  - Write a fraction in fixed-point binary and find its error
  - Read and size two's complement numbers
  - Add and subtract signed words and recognize overflow
  - Work with BCD and Gray code
  - Use parity bits to catch errors
lessons:
  - id: place-value
    title: Place Value in Any Base
    cards:
      - title: Each place has a weight
        text: |
          In decimal, each place is worth ten times the one to its right. In **binary** it is worth twice as much, so the weights from the right are 1, 2, 4, 8 and so on. A binary digit is a **bit**, and eight bits make a **byte**. The pattern `11010` means
          $$16 + 8 + 2 = 26$$
          To go the other way, divide by the base again and again. Dividing 26 by 2 leaves remainders of 0, 1, 0, 1 and 1. The first remainder is the **rightmost** digit.
      - title: Shorthand for groups of bits
        text: |
          **Hexadecimal**, or hex, is base 16. It uses A, B, C, D, E and F for the digits 10 to 15, and each digit stands for exactly four bits. **Octal** is base 8, and each of its digits stands for three bits.

          Always form the groups from the right, adding zeros on the left if needed. The number `1011110` splits as `0101 1110`, which is `5E` in hex. It also splits as `001 011 110`, which is `136` in octal.
      - title: Bits after the point
        text: |
          To the right of the binary point, the weights are $1/2$, $1/4$, $1/8$ and so on. To find these bits, **double** the fraction, write down the whole part, and repeat with what is left.

          Starting from 0.375, doubling gives 0.75, then 1.5, and then 1.0 from the leftover 0.5. The whole parts, in order, give `0.011`.

          A **fixed-point** format with $f$ fraction bits holds only whole multiples of $1/2^f$. Any other value must be rounded or cut off.
    problems:
      - id: read-a-byte
        title: The value of eight switches
        skill: 1
        variants:
          - {bits: '10110010', n: 178, terms: 128 + 32 + 16 + 2, rev: 77}
          - {bits: '01101100', n: 108, terms: 64 + 32 + 8 + 4, rev: 54}
          - {bits: '11001011', n: 203, terms: 128 + 64 + 8 + 2 + 1, rev: 211}
        prompt: |
          Eight switches set a stage light's address as the unsigned binary number `@{bits}`, with the most significant bit on the left. What is the address in decimal?
        number:
          answer: n
          slips:
            - value: rev
              why: That puts the weight 1 on the left. The smallest weight belongs to the rightmost bit.
            - value: 2 * n
              why: That starts the weights at 2. The rightmost place is worth $2^0$, which is 1.
        run:
          python: print(int("@{bits}", 2))
        steps:
          - title: Give each position its weight
            text: |
              The weights double from right to left. Read from the left, the eight switches are worth 128, 64, 32, 16, 8, 4, 2 and 1.
          - title: Add the weights of the ones
            text: |
              A 0 contributes nothing, so only the ones of `@{bits}` count.
              $$@{terms} = @{n}$$
          - title: Check with the last bit
            text: |
              Every weight but the last is even. The last bit is @{mod(n, 2)}, so the address must be @{mod(n, 2) == 1 ? "odd" : "even"}, and @{n} is.
        takeaway: An unsigned binary number is the sum of the powers of two where its ones stand.
      - id: decimal-to-hex
        title: A count written in hexadecimal
        skill: 1
        variants:
          - {n: 709}
          - {n: 439}
          - {n: 996}
        let:
          q: floor(n / 16)
          d0: mod(n, 16)
          d1: mod(q, 16)
          d2: floor(q / 16)
        prompt: |
          A counter has reached the decimal value @{n}. How does a hexadecimal display show it?
        choice:
          show: '`@{hex(it)}`'
          right: {value: 256 * d2 + 16 * d1 + d0}
          wrong:
            - value: 256 * d0 + 16 * d1 + d2
              why: That writes the remainders in the order found. The first remainder counts ones, so it goes on the right.
            - value: 4096 * d2 + 256 + 16 * (d1 - 10) + d0
              why: That writes the remainder @{d1} as two digits. Each place takes one symbol, here @{hex(d1)}.
            - value: n - 16
              why: That starts the letters at 11. The digit after 9 is A, so A stands for 10.
        run:
          python: print(format(@{n}, "X"))
        steps:
          - title: Divide by the base
            text: |
              Whatever does not fill a group of 16 belongs in the ones place.
              $$@{n} = 16 \times @{q} + @{d0}$$
          - title: Divide the quotient again
            text: |
              The new remainder counts sixteens, and the quotient counts groups of 256.
              $$@{q} = 16 \times @{d2} + @{d1}$$
          - title: Write one symbol for each place
            text: |
              From the largest weight down, the digits are @{d2}, @{d1} and @{d0}. The symbol for @{d1} is @{hex(d1)}, so the display shows `@{hex(n)}`.
        takeaway: Repeated division produces the digits of a number from right to left.
      - id: fraction-to-bits
        title: A gain setting in binary
        skill: 2
        variants:
          - {v: 0.40625}
          - {v: 0.71875}
          - {v: 0.59375}
        let:
          r: map([1, 2, 4, 8, 16], f(k) = mod(k * v, 1))
          b: floor(2 * r)
          K: b * [16, 8, 4, 2, 1]
        prompt: |
          A filter needs a gain of @{v}. Which binary fraction has exactly this value?
        choice:
          show: '`0.@{bin(it, 5)}`'
          right: {value: K}
          wrong:
            - value: b * [1, 2, 4, 8, 16]
              why: That reads the bits from last to first, as for a whole number. Doubling gives the bit next to the point first.
            - value: floor(K / 2)
              why: That writes the original whole part, 0, as the first fraction bit, which pushes every bit one place too far right.
            - value: floor(100 * v)
              text: '`0.@{bin(floor(100 * v))}`'
              why: That converts the leading digits, @{floor(100 * v)}, as a whole number. Places after a binary point are halves and quarters, not hundredths.
        verify: near(answer / 32, v)
        steps:
          - title: Find a way to expose one bit at a time
            text: |
              Doubling moves every bit one place left. The bit that was worth one half crosses the point and becomes the whole part.
          - title: Repeat with the leftover fraction
            text: |
              Drop the whole part each time, and stop when nothing is left.

              | Fraction | Doubled | Bit |
              |---|---|---|
              | @{r[1]} | @{2 * r[1]} | @{b[1]} |
              | @{r[2]} | @{2 * r[2]} | @{b[2]} |
              | @{r[3]} | @{2 * r[3]} | @{b[3]} |
              | @{r[4]} | @{2 * r[4]} | @{b[4]} |
              | @{r[5]} | @{2 * r[5]} | @{b[5]} |
          - title: Read downward and check
            text: |
              The result is `0.@{bin(K, 5)}`. Five fraction bits count in steps of $1/32$, and $@{K}/32 = @{v}$.
        takeaway: Repeated doubling produces the bits of a fraction from left to right.
      - id: octal-to-hex
        title: From an octal manual to a hex tool
        skill: 1
        kind: chain
        variants:
          - {o: 725, n: 469, threes: 111 010 101, fours: 0001 1101 0101}
          - {o: 536, n: 350, threes: 101 011 110, fours: 0001 0101 1110}
          - {o: 647, n: 423, threes: 110 100 111, fours: 0001 1010 0111}
        prompt: |
          An old manual gives an address as `@{o}` in octal. What is the same address in hexadecimal?
        choice:
          show: '`@{hex(it)}`'
          right: {value: n}
          wrong:
            - value: 8 * n
              why: That groups the bits from the left and pads on the right. Three extra zeros there multiply the number by 8.
            - value: o
              why: That converts decimal @{o}. The places of an octal number are worth 64, 8 and 1.
            - value: 256 * floor(o / 100) + 16 * mod(floor(o / 10), 10) + mod(o, 10)
              why: That gives each octal digit four bits, which just copies the digits. An octal digit is three bits.
        run:
          python: print(format(int("@{o}", 8), "X"))
        steps:
          - title: Pass through a base that suits both
            text: |
              Both 8 and 16 are powers of two, so go by way of binary. At three bits a digit, `@{o}` is `@{threes}`.
          - title: Regroup the same bits
            text: |
              Mark off fours from the right, where the ones place is. Zeros added on the left change nothing: `@{fours}`.
          - title: Name each new group
            text: |
              The groups are worth @{floor(n / 256)}, @{mod(floor(n / 16), 16)} and @{mod(n, 16)}, so the address is `@{hex(n)}`.
        takeaway: To move between octal and hex, write the bits and regroup them from the right.
      - id: drifting-timer
        title: A timer that falls behind
        skill: 2
        kind: chain
        variants:
          - {v: 0.1, f: 8, N: 640}
          - {v: 0.2, f: 6, N: 400}
          - {v: 0.3, f: 5, N: 160}
        let:
          S: 2^f
          k: floor(v * S)
          lag: round(N * v - N * k / S, 6)
        prompt: |
          Every @{v} s, a timer adds the constant @{v} to a running total. The constant is stored in binary with @{f} fraction bits, and all later bits are cut off. The total starts at zero and never overflows. After @{N} additions, how far is it behind the true time?
        number:
          answer: lag
          unit: s
          slips:
            - value: '0'
              why: That assumes that @{v} is stored exactly. It is not a whole multiple of $1/@{S}$.
            - value: v - k / S
              why: That is the error in one addition. The same amount is lost @{N} times.
            - value: N * (k + 1) / S - N * v
              why: That rounds the constant up to $@{k + 1}/@{S}$. Cutting off bits always rounds a positive number down.
        verify: stored = iterate(g(t, j) = t + (t + 2^(-j) <= v) * 2^(-j), 0, f); near(answer, sumOf(h(j) = v - stored, 1, N))
        steps:
          - title: Measure the constant in the format's smallest step
            text: |
              With @{f} fraction bits, the step is $1/@{S}$. The number of steps needed is
              $$@{v} \times @{S} = @{round(v * S, 4)}$$
          - title: Find the value that is really stored
            text: |
              Only whole steps fit, and the rest is cut off.
              $$\frac{@{k}}{@{S}} = @{k / S}$$
          - title: Compare the two totals
            text: |
              The true time is $@{N} \times @{v} = @{round(N * v, 4)}$ s, while the timer holds
              $$@{N} \times \frac{@{k}}{@{S}} = @{N * k / S}\ \text{s}$$
              It is @{lag} s behind.
        takeaway: A short decimal fraction can be endless in binary, and the error from cutting it off grows with every addition.
  - id: signed-numbers
    title: Signed Numbers
    cards:
      - title: A negative weight at the top
        text: |
          In **two's complement**, the leftmost bit has a negative weight, and the others keep their usual ones. Four bits are worth −8, 4, 2 and 1, so `1011` means
          $$-8 + 2 + 1 = -5$$
          The leftmost bit is called the **sign bit**, since it is 1 exactly when the number is negative. With $n$ bits, the range is $-2^{n-1}$ to $2^{n-1} - 1$. Four bits reach from −8 to 7.
      - title: Subtract by adding the negative
        text: |
          To negate a two's complement number, **invert every bit and add 1**. From `0011`, which is 3, inverting gives `1100`, and adding 1 gives `1101`, which is −3.

          Signed words are added like unsigned ones, column by column, with two ones making 0 and a carry. A carry out of the top is dropped. To find $7 - 3$, add `0111` and `1101`. That gives `10100`, and the four bits kept are `0100`, or 4.
      - title: When the result does not fit
        text: |
          **Overflow** means that the true result lies outside the word's range. In an addition, it shows as two operands of the same sign giving a result of the other sign. In four bits, `0111` plus `0011` gives `1010`, so 7 plus 3 seems to be −6.

          Operands of opposite signs can never overflow when added. A carry out of the top bit is a different matter: it often occurs in signed sums that are perfectly correct.
    problems:
      - id: signed-reading
        title: A signed byte from a sensor
        skill: 3
        variants:
          - {n: 180}
          - {n: 233}
          - {n: 150}
        prompt: |
          A tilt sensor sends the byte `@{bin(n, 8)}` as an 8-bit two's complement number. What is its value in decimal?
        number:
          answer: n - 256
          slips:
            - value: n
              why: That reads the byte as unsigned. In two's complement, the leftmost bit is worth −128.
            - value: 128 - n
              why: That treats the leftmost bit as a minus sign in front of the other seven. It is a weight of −128 that is added to them.
            - value: n - 255
              why: That inverts the bits to find the size but forgets to add 1.
        run:
          python: print(int.from_bytes(bytes([@{n}]), "big", signed=True))
        steps:
          - title: Weigh the leftmost bit
            text: |
              It is 1, and in an 8-bit word its weight is $-2^7 = -128$.
          - title: Add the other seven bits
            text: |
              They keep their positive weights, and `@{bin(n - 128, 7)}` is @{n - 128}.
              $$-128 + @{n - 128} = @{n - 256}$$
          - title: Check by negating
            text: |
              Inverting the byte gives `@{bin(255 - n, 8)}`. Adding 1 gives `@{bin(256 - n, 8)}`, which is @{256 - n}, the size that we found.
        takeaway: Read a two's complement word like an unsigned one, but make the top weight negative.
      - id: sort-signed-bytes
        title: Sorting five signed bytes
        skill: 3
        prompt: |
          Each pattern is an 8-bit two's complement number. Put them in order from the most negative to the most positive.
        order:
          - text: '`10000011`'
            why: Only 3 is added to the weight of −128, which gives −125.
          - text: '`11000000`'
            why: Adding 64 to −128 gives −64.
          - text: '`11111110`'
            why: Its many ones cancel nearly all of the −128, leaving −2.
          - text: '`00000101`'
            why: A sign bit of 0 puts this 5 above every negative number.
          - text: '`01111000`'
            why: It is 120, close to the largest value that a signed byte can hold.
        run:
          python: |
            words = ["00000101", "01111000", "10000011", "11000000", "11111110"]
            for w in sorted(words, key=lambda w: int(w, 2) ^ 128):
                print(w)
        steps:
          - title: Split the patterns by sign
            text: |
              The three that start with 1 are negative, so they come before the two that start with 0.
          - title: Rank the negative ones
            text: |
              Each is −128 plus its lower seven bits, which are worth 3, 64 and 126. That gives −125, −64 and −2.
          - title: Rank the positive ones
            text: |
              These read as ordinary binary: `00000101` is 5 and `01111000` is 120.
        takeaway: Among words of the same sign, larger lower bits always mean a larger two's complement value.
      - id: six-bit-difference
        title: Subtraction with only an adder
        skill: 4
        variants:
          - {a: 13, b: 22}
          - {a: 9, b: 27}
          - {a: -7, b: 12}
        let:
          d: a - b
        prompt: |
          Two 6-bit registers hold two's complement numbers. Register $A$ is `@{bin(a, 6)}` and register $B$ is `@{bin(b, 6)}`. Which pattern is $A - B$?
        choice:
          show: '`@{bin(it, 6)}`'
          right: {value: 64 + d}
          wrong:
            - value: 63 + d
              why: That adds the inverted $B$ without the extra 1, so the result is one too low.
            - value: 32 - d
              why: That is a sign bit followed by the size @{-d}. Two's complement does not store the size that way.
            - value: mod(a + b, 64)
              why: That is what the adder gives for $A + B$. The second operand must be negated first.
        verify: mod(answer + b, 64) == mod(a, 64)
        steps:
          - title: Negate the number being subtracted
            text: |
              Subtracting $B$ is the same as adding $-B$. Inverting $B$ gives `@{bin(63 - b, 6)}`, and adding 1 gives `@{bin(-b, 6)}`.
          - title: Add, keeping six bits
            text: |
              Work from the right, carrying as usual. @{a < 0 ? "The carry out of the top column is dropped." : "No carry leaves the top column here."}

              ```text
                @{bin(a, 6)}
              + @{bin(-b, 6)}
                ------
                @{bin(d, 6)}
              ```
          - title: Check in decimal
            text: |
              The operands give $@{a} - @{b} = @{d}$, and the result reads as $-32 + @{32 + d} = @{d}$.
        takeaway: To subtract a word, add its inverse and one more.
      - id: which-sum-overflows
        title: Four sums in a small adder
        skill: 4
        kind: chain
        variants:
          - {over: [5, 4], neg: [-3, -2], mix: [7, -2], edge: [-5, -3]}
          - {over: [-6, -5], neg: [-1, -4], mix: [6, -3], edge: [-7, -1]}
          - {over: [6, 2], neg: [-2, -4], mix: [5, -1], edge: [-4, -4]}
        prompt: |
          A 4-bit adder works on two's complement numbers. Which of these additions overflows?
        choice:
          show: '`@{bin(it[1], 4)} + @{bin(it[2], 4)}`'
          right: {value: over}
          wrong:
            - value: neg
              why: A carry does leave the top bit, but the bits kept are `@{bin(sum(neg), 4)}`, the correct sum of $@{sum(neg)}$.
            - value: mix
              why: This also makes a carry, but a sum of opposite signs lies between its operands, so it always fits.
            - value: edge
              why: The sum is −8. Although +8 does not fit in four bits, −8 does, as `1000`.
        verify: u = mod(answer[1], 16); w = mod(answer[2], 16); floor((u + w) / 16) != floor((mod(u, 8) + mod(w, 8)) / 8)
        steps:
          - title: Find the range of the word
            text: |
              The weights are −8, 4, 2 and 1, so four bits hold the values from −8 to 7.
          - title: Work out each true sum
            text: |
              Decode the operands and add them in decimal.
              $$\begin{aligned} @{neg[1]} + (@{neg[2]}) &= @{sum(neg)} \\ @{mix[1]} + (@{mix[2]}) &= @{sum(mix)} \\ @{edge[1]} + (@{edge[2]}) &= -8 \\ @{over[1]} + @{par(over[2])} &= @{sum(over)} \end{aligned}$$
              Only $@{sum(over)}$ is out of range.
          - title: Confirm it from the sign bits
            text: |
              Adding `@{bin(over[1], 4)}` and `@{bin(over[2], 4)}` leaves `@{bin(mod(sum(over), 16), 4)}`. Two @{over[1] > 0 ? "positive" : "negative"} operands have produced a @{over[1] > 0 ? "negative" : "positive"} result, which cannot be right.
        takeaway: Judge signed overflow by the range or the signs, never by the carry out alone.
      - id: width-of-a-total
        title: Sizing a register for a total
        skill: 3
        kind: chain
        variants:
          - {N: 16, lo: -128, hi: 127}
          - {N: 20, lo: -50, hi: 110}
          - {N: 8, lo: -20, hi: 64}
        let:
          w: 1 + ceil(log2(max(-N * lo, N * hi + 1)))
        prompt: |
          A circuit adds up @{N} readings. Each is a whole number from $@{lo}$ to @{hi}, ends included. What is the fewest bits that a two's complement register needs to hold every possible total?
        number:
          answer: w
          slips:
            - value: w - 1
              why: That leaves no room for the sign. With @{w - 1} bits, the range is only $-@{2^(w - 2)}$ to @{2^(w - 2) - 1}.
            - value: 1 + ceil(log2(max(-lo, hi + 1)))
              why: That holds a single reading, but the total can be @{N} times as large.
            - value: w + 1
              why: That is safe but wasteful. With @{w} bits, the range already runs from $-@{2^(w - 1)}$ to @{2^(w - 1) - 1}, ends included.
        verify: kept(t, n) = mod(t + 2^(n - 1), 2^n) - 2^(n - 1) == t; ok(n) = kept(N * lo, n) and kept(N * hi, n); ok(answer) and not ok(answer - 1)
        steps:
          - title: Find the extreme totals
            text: |
              The worst cases have every reading at the same end of its range.
              $$\begin{aligned} @{N} \times (@{lo}) &= @{N * lo} \\ @{N} \times @{hi} &= @{N * hi} \end{aligned}$$
          - title: List the ranges near that size
            text: |
              A word of $n$ bits runs from $-2^{n-1}$ to $2^{n-1} - 1$.

              | Bits | Lowest | Highest |
              |---|---|---|
              | @{w - 1} | $-@{2^(w - 2)}$ | @{2^(w - 2) - 1} |
              | @{w} | $-@{2^(w - 1)}$ | @{2^(w - 1) - 1} |
          - title: Test both ends
            text: |
              A total of @{N * hi} is too high for @{w - 1} bits. With @{w} bits, both it and $@{N * lo}$ fit.
        takeaway: Check both extremes when sizing a signed word, because its range reaches one farther below zero than above.
  - id: codes-and-parity
    title: Codes and Parity
    cards:
      - title: One decimal digit at a time
        text: |
          **Binary-coded decimal** (BCD) gives each decimal digit its own four bits, so 73 is `0111 0011`. The six patterns from `1010` to `1111` are never used.

          A binary adder does not know to skip those six. So whenever a column's digits total more than 9, **add 6** to that group and let any carry pass to the next group. For 7 plus 5, the adder gives `1100`. Adding `0110` makes `0001 0010`, the BCD for 12.
      - title: One change at a time
        text: |
          In the reflected **Gray code**, neighboring numbers differ in just one bit, so a position sensor caught between two of them cannot give a wild reading.

          To encode, copy the leftmost binary bit. Then write 1 wherever a binary bit differs from the one to its left. Binary `110` becomes Gray `101`.

          To decode, copy the leftmost bit again and move right. A Gray 1 says to flip the binary bit that you just wrote, and a Gray 0 says to repeat it.
      - title: One extra bit as a check
        text: |
          A **parity bit** is chosen so that the number of ones, counting the parity bit itself, is even for **even parity** or odd for **odd parity**. The data `10110` has three ones, so its even parity bit is 1.

          One flipped bit spoils the count and is detected, but two flips cancel. A single check cannot say which bit is wrong. For that, each bit must belong to its own combination of several checks.
    problems:
      - id: read-bcd
        title: A reading from a panel meter
        skill: 5
        variants:
          - {d: [5, 9, 2]}
          - {d: [3, 0, 8]}
          - {d: [7, 4, 6]}
        prompt: |
          A panel meter outputs a three-digit reading in BCD as `@{bin(d * [256, 16, 1], 12)}`, most significant digit first. What decimal number is it showing?
        number:
          answer: d * [100, 10, 1]
          slips:
            - value: d * [256, 16, 1]
              why: That reads all 12 bits as one binary number. In BCD, each group of four is a separate decimal digit.
            - value: d * [1, 10, 100]
              why: That reverses the digits. The leftmost group is the hundreds digit.
        run:
          python: print(format(@{d * [256, 16, 1]}, "x"))
        steps:
          - title: Split the word into digits
            text: |
              BCD spends four bits on each decimal digit: `@{bin(d[1], 4)}`, `@{bin(d[2], 4)}` and `@{bin(d[3], 4)}`.
          - title: Decode each group alone
            text: |
              The weights 8, 4, 2 and 1 start afresh in every group, which gives @{d[1]}, @{d[2]} and @{d[3]}.
          - title: Give the digits their decimal places
            text: |
              They count hundreds, tens and ones, so the meter shows @{d * [100, 10, 1]}.
        takeaway: Decode BCD four bits at a time, never as one long binary number.
      - id: attach-parity
        title: Framing a character
        skill: 6
        variants:
          - {c: 75, k: 4, mode: odd}
          - {c: 97, k: 3, mode: even}
          - {c: 84, k: 3, mode: odd}
        let:
          p: 'mode == "even" ? mod(k, 2) : 1 - mod(k, 2)'
        prompt: |
          A link uses **@{mode}** parity and puts the parity bit to the left of the seven data bits. Which byte carries the data `@{bin(c, 7)}`?
        choice:
          show: '`@{bin(it, 8)}`'
          right: {value: 128 * p + c}
          wrong:
            - value: 128 * (1 - p) + c
              why: That byte has @{k + 1 - p} ones. The count must be @{mode} with the parity bit included.
            - value: 2 * c + p
              why: The count of ones is right, but the parity bit is on the right, where the receiver expects data.
            - value: 2 * c + 1 - p
              why: That adds a bit at the wrong end, and it leaves @{k + 1 - p} ones, which is not @{mode}.
        run:
          python: |
            for bit in "01":
                byte = bit + format(@{c}, "07b")
                if ["even", "odd"][byte.count("1") % 2] == "@{mode}":
                    print(byte)
        steps:
          - title: Count the ones in the data
            text: |
              Parity ignores place value. The data `@{bin(c, 7)}` has @{k} ones.
          - title: Choose the bit that gives the wanted total
            text: |
              The total must be @{mode}. A count of @{k} @{p == 1 ? "is not, so the parity bit must supply one more 1" : "already is, so the parity bit must be 0"}.
          - title: Put it in its place
            text: |
              With the @{p} on the left, the byte is `@{bin(128 * p + c, 8)}`, which has @{k + p} ones.
        takeaway: Even or odd describes the count of ones in the whole word, parity bit included.
      - id: next-gray-code
        title: An encoder's next reading
        skill: 5
        kind: chain
        variants:
          - {g: 13}
          - {g: 11}
          - {g: 15}
        let:
          n: bitXor(bitXor(g, floor(g / 2)), bitXor(floor(g / 4), floor(g / 8)))
          h: bitXor(n + 1, floor((n + 1) / 2))
        prompt: |
          A shaft encoder reports its position, 0 to 15, in the 4-bit reflected Gray code. It now reads `@{bin(g, 4)}`. What will it read when the position increases by one?
        choice:
          show: '`@{bin(it, 4)}`'
          right: {value: h}
          wrong:
            - value: mod(g + 1, 16)
              why: That adds 1 to the reading as if it were plain binary, and it changes more than one bit.
            - value: n + 1
              why: That is position @{n + 1} in plain binary. It still has to be put back into Gray code.
            - value: bitXor(n - 1, floor((n - 1) / 2))
              why: That changes only one bit, but it is the neighbor on the other side, position @{n - 1}.
        run:
          python: |
            code = [""]
            for _ in range(4):
                code = ["0" + w for w in code] + ["1" + w for w in reversed(code)]
            print(code[code.index(format(@{g}, "04b")) + 1])
        steps:
          - title: Decode the present position
            text: |
              Gray bits have no fixed weights, so do the counting in binary. Copy the leading 1, then flip for each Gray 1 and repeat for each 0. The reading `@{bin(g, 4)}` becomes `@{bin(n, 4)}`, or @{n}.
          - title: Move on by one
            text: |
              Position @{n + 1} is `@{bin(n + 1, 4)}` in binary.
          - title: Encode the new position
            text: |
              Copy the leading 1, and write 1 wherever a bit differs from its left neighbor. That gives `@{bin(h, 4)}`, which differs from the old reading in just one place, as it must.
        takeaway: To count in Gray code, decode to binary, count there, and encode again.
      - id: bcd-sum
        title: Adding two prices in BCD
        skill: 5
        kind: chain
        variants:
          - {a: 47, b: 38}
          - {a: 29, b: 58}
          - {a: 36, b: 28}
        let:
          A: a + 6 * floor(a / 10)
          B: b + 6 * floor(b / 10)
          u: mod(a, 10) + mod(b, 10)
        prompt: |
          A cash register adds the two-digit BCD numbers `@{bin(floor(a / 10), 4)} @{bin(mod(a, 10), 4)}` and `@{bin(floor(b / 10), 4)} @{bin(mod(b, 10), 4)}`. What is their sum in BCD?
        choice:
          show: '`@{bin(floor(it / 16), 4)} @{bin(mod(it, 16), 4)}`'
          right: {value: A + B + 6}
          wrong:
            - value: A + B
              why: That is the raw binary sum of the patterns. The ones digits total @{u}, so that group needs a correction of 6.
            - value: A + B - 10
              why: That has the right ones digit, but it loses the carry into the tens digit.
            - value: a + b
              why: That is @{a + b} as one plain binary number, not as two coded digits.
        verify: mod(answer, 16) <= 9 and 10 * floor(answer / 16) + mod(answer, 16) == a + b
        steps:
          - title: Add the patterns in binary
            text: |
              An ordinary adder gives `@{bin(floor((A + B) / 16), 4)} @{bin(mod(A + B, 16), 4)}`. It carries between groups at 16, though a decimal column should carry at 10.
          - title: Decide which group needs correcting
            text: |
              The ones digits total $@{mod(a, 10)} + @{mod(b, 10)} = @{u}$, which is over 9. @{u > 15 ? "That group looks like a valid digit, but its carry took away 16 in place of 10." : "That group is not a valid digit, and it has not yet produced its carry."} The tens stay under 10.
          - title: Add six and check
            text: |
              Adding `0110` at the right gives `@{bin(floor((a + b) / 10), 4)} @{bin(mod(a + b, 10), 4)}`. That agrees with $@{a} + @{b} = @{a + b}$.
        takeaway: When two BCD digits total more than nine, adding six skips the unused patterns.
      - id: row-and-column-parity
        title: Repairing a block of data
        skill: 6
        kind: chain
        variants:
          - {got: [11, 14, 12], p: [1, 0, 0], chk: 1, bad: 2, w: 8}
          - {got: [5, 13, 11], p: [0, 1, 0], chk: 1, bad: 3, w: 2}
          - {got: [12, 3, 10], p: [1, 0, 0], chk: 7, bad: 1, w: 2}
        let:
          sent: bitXor(got[bad], w)
        prompt: |
          Three 4-bit words are each sent with an even parity bit. A check word follows, chosen to make the number of ones even in each of the four data columns. Exactly one data bit is flipped on the way, and this block arrives.

          | Word | Data | Parity |
          |---|---|---|
          | 1 | `@{bin(got[1], 4)}` | @{p[1]} |
          | 2 | `@{bin(got[2], 4)}` | @{p[2]} |
          | 3 | `@{bin(got[3], 4)}` | @{p[3]} |
          | Check | `@{bin(chk, 4)}` | |

          What was the damaged word when it was **sent**, as an unsigned decimal number?
        number:
          answer: sent
          slips:
            - value: got[bad]
              why: That is the damaged word as it arrived. Its bad bit still has to be flipped back.
            - value: w
              why: That is the weight of the bad bit. The question asks for the whole repaired word.
        run:
          python: |
            for row in range(3):
                for bit in (1, 2, 4, 8):
                    d = @{got}
                    d[row] ^= bit
                    if [bin(v).count("1") % 2 for v in d] == @{p} and d[0] ^ d[1] ^ d[2] == @{chk}:
                        print(d[row])
        steps:
          - title: Test each word against its parity bit
            text: |
              Every word should have an even number of ones with its parity bit. Only word @{bad}, `@{bin(got[bad], 4)}` with parity @{p[bad]}, has an odd number.
          - title: Test each column against the check word
            text: |
              Count down each of the four bit positions, including the check word. The only odd count is in the column of weight @{w}.
          - title: Flip the bit where the two failures cross
            text: |
              Just one bit belongs to both failed checks. Flipping it turns `@{bin(got[bad], 4)}` into `@{bin(sent, 4)}`, which is @{sent}.
        takeaway: One parity check detects a flipped bit, and two crossing checks locate it.
