skills:
  - Read values from memory in either byte order
  - Lay out a record with its alignment padding
  - Extract and sign-extend a bit field
  - Trace a shift-and-add multiplier
  - Encode and decode single-precision numbers
  - Predict the rounding in a floating-point sum
lessons:
  - id: bytes-in-memory
    title: Bytes in Memory
    cards:
      - title: Which end comes first
        text: |
          Each memory address holds one byte, which is two hex digits. A 32-bit **word** fills four addresses and a 16-bit **halfword** fills two. Either is named by its lowest address.

          A **little-endian** machine puts the least significant byte at that address. A **big-endian** machine puts the most significant byte there. In rising address order, `0x0A1B2C3D` is `3D 2C 1B 0A` on the first and `0A 1B 2C 3D` on the second. The two digits within a byte never swap.
      - title: Alignment leaves gaps
        text: |
          With **natural alignment**, a field of $n$ bytes starts at an offset that is a multiple of $n$. Fields keep their declared order, and unused **padding** fills the gaps. The record's size is then rounded up to a multiple of its largest alignment, so that every record in an array is aligned too.

          Take fields of 2, 4 and 1 bytes. They start at offsets 0, 4 and 8. That uses 9 bytes, which rounds up to 12.
    problems:
      - id: read-a-word
        title: Four bytes read as a word
        skill: 1
        variants:
          - {a: 4C, b: 1F, c: A0, d: 7B}
          - {a: D2, b: 3A, c: 5E, d: C1}
          - {a: 9F, b: B4, c: 2D, d: 6A}
        prompt: |
          A little-endian processor loads the 32-bit word at address 200. What value does it get?

          | Address | Byte |
          |---|---|
          | 200 | `@{a}` |
          | 201 | `@{b}` |
          | 202 | `@{c}` |
          | 203 | `@{d}` |
        choice:
          right: '`0x@{d}@{c}@{b}@{a}`'
          wrong:
            - text: '`0x@{a}@{b}@{c}@{d}`'
              why: That makes the lowest address the most significant byte, which is big-endian.
            - text: '`0x@{b}@{a}@{d}@{c}`'
              why: That swaps the bytes within each half, but leaves the halves in big-endian order.
            - text: '`0x@{c}@{d}@{a}@{b}`'
              why: That swaps the two halves. Byte order applies to each single byte.
        run:
          python: |
            import struct
            print("0x%08X" % struct.unpack("<I", bytes.fromhex("@{a}@{b}@{c}@{d}")))
        steps:
          - title: Find the least significant byte
            text: |
              Little-endian order keeps the little end at the lowest address, so the value ends in `@{a}`.
          - title: Work up through the addresses
            text: |
              Each next byte is worth 256 times as much, so `@{b}`, `@{c}` and `@{d}` go successively to its left.
          - title: Write the value from its high end
            text: |
              Numbers are written with the most significant digits first: `0x@{d}@{c}@{b}@{a}`.
        takeaway: To read a little-endian value, write its bytes from the highest address down.
      - id: record-size
        title: The size of a record
        skill: 2
        variants:
          - {a: 1, b: 8, c: 2, d: 1}
          - {a: 1, b: 4, c: 1, d: 2}
          - {a: 1, b: 2, c: 1, d: 2}
        let:
          ob: ceil(a / b) * b
          oc: ceil((ob + b) / c) * c
          od: ceil((oc + c) / d) * d
          oe: ceil((od + d) / 4) * 4
          L: max(b, c, 4)
          S: ceil((oe + 5) / L) * L
        prompt: |
          A record has six fields of @{a}, @{b}, @{c}, @{d}, 4 and 1 bytes, in that order. Each field is aligned to its own size, and the record's size is a multiple of its largest field. How large is the record?
        number:
          answer: S
          unit: bytes
          slips:
            - value: a + b + c + d + 5
              why: That packs the fields with no padding at all.
            - value: oe + 5
              why: That stops at the last field. Padding at the end keeps the next record aligned.
        run:
          python: |
            import struct
            code = {1: "b", 2: "h", 4: "i", 8: "d"}
            fields = [@{a}, @{b}, @{c}, @{d}, 4, 1]
            print(struct.calcsize("".join(code[n] for n in fields) + "0" + code[max(fields)]))
        steps:
          - title: Place each field at its next legal offset
            text: |
              Skip ahead whenever the next free byte is not a multiple of the field's size.

              | Size | Offset |
              |---|---|
              | @{a} | 0 |
              | @{b} | @{ob} |
              | @{c} | @{oc} |
              | @{d} | @{od} |
              | 4 | @{oe} |
              | 1 | @{oe + 4} |
          - title: Count the bytes used so far
            text: |
              Offsets start at 0, so a last byte at offset @{oe + 4} makes @{oe + 5} bytes.
          - title: Pad the end
            text: |
              The largest field has @{L} bytes, and the next multiple of @{L} is @{S}.
        takeaway: Padding goes both before misaligned fields and at the end of the record.
      - id: rank-layouts
        title: The same fields in three orders
        skill: 2
        prompt: |
          Three records hold the same five fields in different orders. Each is listed by its field sizes in bytes. With natural alignment and end padding, order the records by size, smallest first.
        order:
          - text: 8, 4, 2, 1, 1
            why: Every field lands on a legal offset, so it takes just 16 bytes.
          - text: 1, 1, 8, 4, 2
            why: It wastes 6 bytes before the 8-byte field and 2 at the end, for 24.
          - text: 1, 4, 1, 8, 2
            why: It has gaps of 3, 7 and 6 bytes, for 32.
        run:
          python: |
            import struct
            code = {"1": "b", "2": "h", "4": "i", "8": "d"}
            size = lambda s: struct.calcsize("".join(code[n] for n in s.split(", ")) + "0d")
            print("\n".join(sorted(["1, 4, 1, 8, 2", "1, 1, 8, 4, 2", "8, 4, 2, 1, 1"], key=size)))
        steps:
          - title: Look for small fields just before large ones
            text: |
              That is where gaps open. The order 8, 4, 2, 1, 1 has none, and fills 16 bytes exactly.
          - title: Lay out the other two
            text: |
              The order 1, 1, 8, 4, 2 has offsets 0, 1, 8, 16 and 20, and uses 22 bytes. The order 1, 4, 1, 8, 2 has offsets 0, 4, 8, 16 and 24, and uses 26.
          - title: Round each up for the largest field
            text: |
              The sizes must be multiples of 8, so they become 24 and 32 bytes.
        takeaway: Declaring fields from largest to smallest leaves no gaps between them.
      - id: wrong-byte-order
        title: A length read in the wrong order
        skill: 1
        kind: chain
        variants:
          - {n: 520}
          - {n: 1283}
          - {n: 780}
        let:
          h: floor(n / 256)
          l: mod(n, 256)
        prompt: |
          A packet holds the length @{n} as a 16-bit big-endian number. A little-endian processor loads those two bytes as an unsigned halfword, without converting them. What value does it get, in decimal?
        number:
          answer: 256 * l + h
          slips:
            - value: n
              why: The bytes are unchanged, but this processor gives them the opposite weights.
            - value: 16 * l + h
              why: That weights the high byte by 16. A byte is two hex digits, so the weight is 256.
        run:
          python: print(int.from_bytes((@{n}).to_bytes(2, "big"), "little"))
        steps:
          - title: Split the number into bytes
            text: |
              The high byte counts groups of 256.
              $$@{n} = @{h} \times 256 + @{l}$$
          - title: Put them in memory as the sender did
            text: |
              Big-endian order puts @{h} at the lower address and @{l} after it.
          - title: Read them as the receiver does
            text: |
              It treats the byte at the higher address as the high byte.
              $$@{l} \times 256 + @{h} = @{256 * l + h}$$
        takeaway: A mismatch in byte order swaps the weights of the bytes, not the decimal digits.
      - id: byte-in-an-array
        title: Finding one byte in an array of records
        skill: 2
        kind: chain
        variants:
          - {B: 1000, k: 5}
          - {B: 2400, k: 7}
          - {B: 4000, k: 12}
        prompt: |
          An array `r` of these records starts at decimal address @{B} on a little-endian machine with natural alignment. What is the address of the **most** significant byte of `r[@{k}].total`? Indexes start at 0.

          ```c
          struct Rec {
            int8_t  tag;   // 1 byte
            int32_t total; // 4 bytes
            int16_t code;  // 2 bytes
          };
          ```
        number:
          answer: B + 12 * k + 7
          slips:
            - value: B + 12 * k + 4
              why: That is where the field starts, which holds its least significant byte.
            - value: B + 10 * k + 7
              why: That leaves out the 2 bytes of padding at the end of each record.
            - value: B + 7 * k + 4
              why: That packs each record into 7 bytes, with no padding.
        run:
          python: |
            import struct
            data = b"".join(struct.pack("bih0i", 0, 0x7F000000 if n == @{k} else 0, 0) for n in range(20))
            print(@{B} + data.index(0x7F))
        steps:
          - title: Lay out one record
            text: |
              The fields start at offsets 0, 4 and 8. That uses 10 bytes, which rounds up to 12 to keep `total` aligned in the next record.
          - title: Find where the field starts
            text: |
              Skip @{k} whole records, and then 4 bytes more.
              $$@{B} + @{k} \times 12 + 4 = @{B + 12 * k + 4}$$
          - title: Pick the byte within the field
            text: |
              Little-endian order puts the most significant of the four bytes last, 3 further on, at @{B + 12 * k + 7}.
        takeaway: An array steps by the padded record size, and byte order matters only inside a field.
  - id: bits-and-products
    title: Bit Fields and Products
    cards:
      - title: Shift, mask and extend
        text: |
          Bits are numbered from 0 on the right. To extract a field, shift right by its lowest bit number, then AND with a **mask** of as many ones as it has bits. Bits 4 to 2 of `10110100` are `(x >> 2) & 7`, or `101`.

          That is 5 if unsigned. In two's complement, an $n$-bit field with a leading 1 is worth $2^n$ less, here $5 - 8 = -3$. **Sign extension** keeps that value by copying the leading bit leftward. An **arithmetic** right shift does the same, while a **logical** shift brings in zeros.
      - title: Multiplying by shifts and adds
        text: |
          A simple multiplier has three registers: the **multiplicand**, the **multiplier**, and a **product** that starts at 0. In each round it adds the multiplicand to the product if the multiplier's lowest bit is 1. Then it always shifts the multiplicand left and the multiplier right. Here is 3 times 5.

          | Round | Product | M'cand | M'plier |
          |---|---|---|---|
          | Start | 0 | 3 | `101` |
          | 1 | 3 | 6 | `010` |
          | 2 | 3 | 12 | `001` |
          | 3 | 15 | 24 | `000` |
    problems:
      - id: four-bit-operations
        title: Four operations on one byte
        skill: 3
        variants:
          - {v: 182}
          - {v: 201}
          - {v: 165}
        let:
          h: floor(v / 16)
          l: mod(v, 16)
        prompt: |
          An 8-bit register holds `@{bin(v, 8)}`. Match each operation on that value to its 8-bit result.
        match:
          - left: Logical shift right by 4
            right: '`@{bin(h, 8)}`'
            why: The top four bits move down, and zeros enter above them.
          - left: Arithmetic shift right by 4
            right: '`@{bin(240 + h, 8)}`'
            why: The sign bit is 1, so ones enter from the left.
          - left: AND with `0x0F`
            right: '`@{bin(l, 8)}`'
            why: The mask keeps the low four bits where they are.
          - left: Shift left by 4
            right: '`@{bin(16 * l, 8)}`'
            why: The low four bits move up, and the top four are lost.
        run:
          python: |
            for r in (@{v} >> 4, (@{v} - 256) >> 4, @{v} & 15, @{v} << 4):
                print(format(r & 255, "08b"))
        steps:
          - title: Split the byte into halves
            text: |
              Each operation keeps one half. The high half is `@{bin(h, 4)}`, and the low half is `@{bin(l, 4)}`.
          - title: Follow the high half
            text: |
              Both right shifts move it to the bottom. The logical shift fills with zeros, and the arithmetic shift fills with copies of the leading 1.
          - title: Follow the low half
            text: |
              The mask leaves it in place under zeros. The left shift moves it to the top, with zeros below.
        takeaway: Shifts move a field and masks isolate it, and only an arithmetic shift copies the sign.
      - id: product-midway
        title: The product register partway through
        skill: 4
        variants:
          - {a: 11, b: 13}
          - {a: 7, b: 11}
          - {a: 9, b: 14}
        let:
          b0: mod(b, 2)
          b1: mod(floor(b / 2), 2)
          b2: mod(floor(b / 4), 2)
        prompt: |
          A shift-and-add unit starts with a product of 0, a multiplicand of @{a} and a multiplier of `@{bin(b, 4)}`. Each round adds the multiplicand to the product if the multiplier's lowest bit is 1. It then shifts the multiplicand left and the multiplier right. Nothing overflows. What is the product, in decimal, after **three** rounds?
        number:
          answer: a * mod(b, 8)
          slips:
            - value: a * b
              why: That is the final product. The multiplier's top bit is not used until round 4.
            - value: a * (b0 + b1 + b2)
              why: That adds the original multiplicand each time, but it doubles in every round.
        run:
          python: |
            p, m, q = 0, @{a}, @{b}
            for _ in range(3):
                if q & 1: p += m
                m <<= 1
                q >>= 1
            print(p)
        steps:
          - title: List the bits in the order that they are tested
            text: |
              The multiplier shifts right, so its bits are used from the right: @{b0}, @{b1} and @{b2}.
          - title: Follow the multiplicand
            text: |
              Each left shift doubles it, so the three rounds see @{a}, @{2 * a} and @{4 * a}.
          - title: Add it wherever the bit is 1
            text: |
              A 0 bit leaves the product alone.

              | Round | Bit | Added | Product |
              |---|---|---|---|
              | 1 | @{b0} | @{a * b0} | @{a * b0} |
              | 2 | @{b1} | @{2 * a * b1} | @{a * mod(b, 4)} |
              | 3 | @{b2} | @{4 * a * b2} | @{a * mod(b, 8)} |
        takeaway: Partway through, the product is the multiplicand times the multiplier bits used so far.
      - id: signed-field
        title: A signed field inside a register
        skill: 3
        kind: chain
        variants:
          - {v: 23381}
          - {v: 40618}
          - {v: 14227}
        let:
          u: mod(floor(v / 16), 64)
        prompt: |
          A sensor register holds `0x@{hex(v, 4)}`. Bits 9 down to 4 are a two's complement temperature, where bit 0 is the least significant. What is that temperature, in decimal?
        number:
          answer: u - 64
          slips:
            - value: u
              why: That reads the field as unsigned. Its leading bit is 1, so it is negative.
            - value: 32 - u
              why: That reads a sign and a magnitude. In two's complement, the leading bit is worth −32.
        run:
          python: |
            bits = format(@{v}, "016b")[6:12]
            print(int.from_bytes(bytes([int(bits[0] * 2 + bits, 2)]), "big", signed=True))
        steps:
          - title: Shift the field down to bit 0
            text: |
              A shift right by 4 drops one hex digit, leaving `@{bin(floor(v / 16), 12)}`.
          - title: Mask off everything above it
            text: |
              Bits 9 to 4 are six bits, so AND with `0x3F`. That keeps `@{bin(u, 6)}`, which is @{u} if unsigned.
          - title: Apply the field's own sign
            text: |
              Its leading bit is 1, and is worth −32 instead of +32.
              $$@{u} - 64 = @{u - 64}$$
        takeaway: A field's sign is its own top bit, whatever the top bit of the register may be.
      - id: recover-the-multiplier
        title: Working back from a trace
        skill: 4
        kind: chain
        variants:
          - {a: 6, b: 26}
          - {a: 5, b: 22}
          - {a: 9, b: 28}
        let:
          T: map([2, 4, 8, 16, 32], g(k) = a * mod(b, k))
          D: map([1, 2, 4, 8, 16], g(k) = mod(floor(b / k), 2))
        prompt: |
          An unsigned shift-and-add unit tests its 5-bit multiplier from the lowest bit up, and doubles its multiplicand after each round. Its product register starts at 0, and after the five rounds holds @{T} in turn. What was the original **multiplicand**?
        number:
          answer: a
          slips:
            - value: b
              why: That is the multiplier, whose bits decide which rounds add.
            - value: a * b / sum(D)
              why: That shares the product equally among the additions, but the amount added doubles from round to round.
            - value: 16 * a
              why: That is the amount added in round 5, after four doublings.
        verify: answer * 16 == a * b - a * mod(b, 16)
        steps:
          - title: See which rounds changed the product
            text: |
              A change means a 1 bit, and no change means a 0. Rounds 1 to 5 give @{D}.
          - title: Assemble the multiplier
            text: |
              Round 1 tested the lowest bit, so reverse the list: `@{bin(b, 5)}`, which is @{b}.
          - title: Divide it out of the final product
            text: |
              The multiplicand is $@{a * b}/@{b} = @{a}$. As a check, round 5 added $16 \times @{a} = @{16 * a}$.
        takeaway: The rounds that add reveal the multiplier, and the amounts added reveal the multiplicand.
      - id: two-shift-extract
        title: A signed field in two shifts
        skill: 3
        kind: chain
        variants:
          - {hi: 19, lo: 12}
          - {hi: 14, lo: 5}
          - {hi: 23, lo: 18}
        let:
          w: hi - lo + 1
        prompt: |
          Bits @{hi} down to @{lo} of a 32-bit register hold a signed field, and the other bits may hold anything. Which pair of shifts always leaves the field's value, sign-extended to 32 bits?
        choice:
          show: 'Left by @{it[1]}, then @{it[3] == 1 ? "arithmetic" : "logical"} right by @{it[2]}'
          right: {value: '[31 - hi, 32 - w, 1]'}
          wrong:
            - value: '[31 - hi, 32 - w, 0]'
              why: That isolates the field, but fills with zeros, so a negative value turns positive.
            - value: '[31 - hi, lo, 1]'
              why: That shifts right from the field's old position, but the left shift has moved it.
            - value: '[32 - hi, 32 - w, 1]'
              why: The top bit is number 31, so that pushes the field's sign out of the register.
        verify: 'x = (2^(hi - lo + 1) - 3) * 2^lo; y = mod(x * 2^answer[1], 2^32); floor((answer[3] == 1 and y >= 2^31 ? y - 2^32 : y) / 2^answer[2]) == -3'
        steps:
          - title: Move the field's sign to where the hardware looks for it
            text: |
              An arithmetic shift copies bit 31. Getting bit @{hi} there takes a left shift of $31 - @{hi} = @{31 - hi}$, which also discards the bits above the field.
          - title: Find where the field now ends
            text: |
              Its lowest bit has moved to $@{lo} + @{31 - hi} = @{32 - w}$.
          - title: Bring it down to bit 0
            text: |
              An arithmetic right shift by @{32 - w} discards the bits below the field and fills the top with its sign.
        takeaway: Shift a signed field to the very top, and then shift it down arithmetically.
  - id: floating-point
    title: Floating Point
    cards:
      - title: Sign, exponent and fraction
        text: |
          An IEEE 754 **single-precision** number has a sign bit (1 for negative), an 8-bit exponent field $E$, and a 23-bit fraction $F$, in that order. For $E$ from 1 to 254, its magnitude is
          $$(1 + F) \times 2^{E - 127}$$
          The fraction's bits are worth a half, a quarter, an eighth and so on. The leading 1 is not stored. For example, $6 = 1.5 \times 2^2$, so its exponent field is 129 and its fraction begins `100`. The word is `0x40C00000`.
      - title: The gaps grow with the numbers
        text: |
          Between $2^k$ and $2^{k+1}$, neighboring single-precision numbers are $2^{k-23}$ apart. From $2^{23}$ the gap is 1, and from $2^{24}$ it is 2.

          The result of **each** operation is rounded to the nearest number that can be stored. An exact tie goes to the neighbor whose last fraction bit is 0, a rule called **ties to even**. So $2^{23} + 0.75$ is stored as $2^{23} + 1$, while $2^{23} + 0.5$ is stored as $2^{23}$.
    problems:
      - id: decode-a-float
        title: The value of three fields
        skill: 5
        variants:
          - {s: 1, E: 130, F: 10}
          - {s: 0, E: 125, F: 8}
          - {s: 1, E: 132, F: 5}
        let:
          g: 1 - 2 * s
        prompt: |
          What decimal value does this IEEE 754 single-precision number have?

          | Field | Bits |
          |---|---|
          | Sign | `@{s}` |
          | Exponent | `@{bin(E, 8)}` |
          | Fraction | `@{bin(F, 4)}`, then 19 zeros |
        number:
          answer: g * (1 + F / 16) * 2^(E - 127)
          slips:
            - value: g * F / 16 * 2^(E - 127)
              why: That leaves out the leading 1, which is implied and not stored.
            - value: g * (1 + F / 16) * 2^(E - 128)
              why: That subtracts 128 from the exponent field. The bias is 127.
        run:
          python: |
            import struct
            print(struct.unpack(">f", struct.pack(">I", @{s} << 31 | @{E} << 23 | @{F} << 19))[0])
        steps:
          - title: Remove the bias from the exponent
            text: |
              The field is @{E} in decimal, so the power of 2 is $@{E} - 127 = @{E - 127}$.
          - title: Restore the leading 1
            text: |
              The first four fraction bits count sixteenths.
              $$1 + \frac{@{F}}{16} = @{1 + F / 16}$$
          - title: Scale it and give it a sign
            text: |
              A sign bit of @{s} means @{s == 1 ? "negative" : "positive"}.
              $$@{g * (1 + F / 16)} \times 2^{@{E - 127}} = @{g * (1 + F / 16) * 2^(E - 127)}$$
        takeaway: Decoding a float means subtracting the bias and putting back the hidden 1.
      - id: encode-a-float
        title: A decimal number as a 32-bit word
        skill: 5
        variants:
          - {v: 11.5}
          - {v: 26.5}
          - {v: 0.625}
        let:
          k: floor(log2(v))
          F: (v / 2^k - 1) * 2^23
        prompt: |
          Which word is the IEEE 754 single-precision encoding of @{v}?
        choice:
          show: '`0x@{hex(it, 8)}`'
          right: {value: (k + 127) * 2^23 + F}
          wrong:
            - value: (k + 128) * 2^23 + F
              why: That uses a bias of 128, which doubles the value.
            - value: (k + 127) * 2^23 + 2^22 + F / 2
              why: That stores the leading 1 in the fraction. It is implied, so it must be dropped.
            - value: mod(k, 256) * 2^23 + F
              why: That stores the power of 2 itself, without adding the bias.
        verify: near((1 + mod(answer, 2^23) / 2^23) * 2^(floor(answer / 2^23) - 127), v)
        steps:
          - title: Normalize the number
            text: |
              Take out a power of 2 that leaves a value from 1 up to 2.
              $$@{v} = @{v / 2^k} \times 2^{@{k}}$$
          - title: Fill the exponent field
            text: |
              Adding the bias gives $@{k} + 127 = @{k + 127}$, or `@{bin(k + 127, 8)}`.
          - title: Fill the fraction field
            text: |
              Drop the leading 1. What remains is $@{F / 2^16}/128$, so the first seven bits are `@{bin(F / 2^16, 7)}`, and the rest are zeros.
          - title: Join the fields and regroup in fours
            text: |
              With a sign of 0, the word begins `0 @{bin(k + 127, 8)} @{bin(F / 2^16, 7)}`. In hex it is `0x@{hex((k + 127) * 2^23 + F, 8)}`.
        takeaway: To encode a float, normalize it, add 127 to the power and drop the leading 1.
      - id: rank-float-words
        title: Ordering floats by their bits
        skill: 5
        prompt: |
          Each word is an IEEE 754 single-precision number. Order them by value, from the most negative to the most positive.
        order:
          - text: '`0xC1200000`'
            why: It is −10, the negative number with the larger exponent.
          - text: '`0xBF800000`'
            why: It is −1, which is negative but closer to zero.
          - text: '`0x3FE00000`'
            why: It is 1.75. No fraction can lift an exponent field of 127 up to 2.
          - text: '`0x40100000`'
            why: It is 2.25, the positive number with the larger exponent.
        run:
          python: |
            import struct
            for w in sorted(["3FE00000", "40100000", "BF800000", "C1200000"], key=lambda w: struct.unpack(">f", bytes.fromhex(w))):
                print("0x" + w)
        steps:
          - title: Separate the words by sign
            text: |
              A first hex digit of 8 or more has its top bit set. So the words that begin with `B` and `C` are negative.
          - title: Compare the magnitudes
            text: |
              The exponent lies above the fraction, so among words of one sign, the larger bit pattern has the larger magnitude.
          - title: Reverse the negative pair
            text: |
              The larger magnitude is the more negative. The four values are −10, −1, 1.75 and 2.25.
        takeaway: Positive floats sort like their bit patterns, and negative floats sort the opposite way.
      - id: add-then-subtract
        title: Adding to a large float
        skill: 6
        kind: chain
        variants:
          - {k: 26, b: 21}
          - {k: 27, b: 43}
          - {k: 25, b: 11}
        let:
          g: 2^(k - 23)
          r: round(b / g) * g
        prompt: |
          Let $a = 2^{@{k}}$ and $b = @{b}$. What is $(a + b) - a$ in IEEE 754 single precision, which has 23 fraction bits? Each operation rounds to the nearest value.
        number:
          answer: r
          slips:
            - value: b
              why: That is the exact result, but the sum has to be rounded before the subtraction.
            - value: floor(b / g) * g
              why: That chops off the low bits. The neighbor above is nearer.
            - value: '0'
              why: The small number would vanish only if it were no more than half of the gap of @{g}.
        run:
          python: |
            import struct
            f = lambda x: struct.unpack("f", struct.pack("f", x))[0]
            print(int(f(f(2.0 ** @{k} + @{b}) - 2.0 ** @{k})))
        steps:
          - title: Find the gap between floats near the sum
            text: |
              The last fraction bit is 23 places below the leading 1, so it is worth $2^{@{k} - 23} = @{g}$.
          - title: Round the sum
            text: |
              The exact sum lies between $a + @{r - g}$ and $a + @{r}$. It is nearer the second, so that is stored.
          - title: Take the large number away again
            text: |
              This subtraction is exact and leaves @{r}. It exposes the error of @{r - b} that the addition made.
        takeaway: A small addend is rounded to the spacing of the large sum that it joins.
      - id: order-of-addition
        title: The same numbers added in two orders
        skill: 6
        kind: chain
        variants:
          - {n: 6}
          - {n: 10}
          - {n: 100}
        prompt: |
          Let $B = 2^{24}$. Sum P starts at $B$ and adds 1.0 to it @{n} times. Sum Q adds up the @{n} ones first and then adds $B$. Both use single precision, with 23 fraction bits, rounding to nearest with ties to even. What are the results?
        choice:
          show: '$P = B @{term(it[1])}$ and $Q = B @{term(it[2])}$'
          right: {value: '[0, n]'}
          wrong:
            - value: '[n, n]'
              why: That rounds only at the end. Sum P is rounded after every addition.
            - value: '[2 * n, n]'
              why: That rounds each tie upward. A tie goes to the even neighbor, which is $B$ itself.
            - value: '[0, 0]'
              why: A single 1 is lost beside $B$, but their total of @{n} is a multiple of the gap and survives.
        verify: 'rn(x) = mod(x, 2) == 0 ? x : mod(x, 4) == 1 ? x - 1 : x + 1; answer[1] == iterate(g(y) = rn(y + 1), 2^24, n) - 2^24 and answer[2] == rn(2^24 + n) - 2^24'
        steps:
          - title: Find the next float above the large value
            text: |
              The gap there is $2^{24 - 23} = 2$, so $B + 1$ is exactly halfway between $B$ and $B + 2$.
          - title: Follow sum P
            text: |
              The fraction of $B$ ends in 0, so the tie rounds back to $B$. That happens all @{n} times.
          - title: Follow sum Q
            text: |
              Small whole numbers are exact, so the ones add up to @{n}. That is a multiple of 2, so $B + @{n}$ is stored exactly.
        takeaway: Floating-point sums depend on their order, and adding the small terms first usually loses less.
