skills:
  - Find the range of addresses in a CIDR block
  - Divide a block into subnets of the sizes needed
  - Forward a packet by longest prefix match
  - Work out the sizes and offsets of IPv4 fragments
  - Follow addresses and ports through NAT
  - Shorten IPv6 addresses and read their prefixes
lessons:
  - id: blocks-and-subnets
    title: Blocks and Subnets
    cards:
      - title: A prefix names a block
        text: |
          An IPv4 address has 32 bits, written as four **octets**. A `/n` prefix fixes the first $n$ bits, leaving a block of $2^{32 - n}$ addresses. The lowest is the **network** address and the highest is the **broadcast** address. Hosts use all of those in between.

          A block starts at a multiple of its size. A `/20` leaves 4 bits of the third octet free, so that octet runs in groups of 16. The address `10.1.37.9/20` is in the block from `10.1.32.0` to `10.1.47.255`.
      - title: Splitting and joining blocks
        text: |
          To size a subnet, add 2 to the number of hosts and round up to a power of two. So 20 hosts need 32 addresses, which is 5 host bits, or a `/27`. A router's interface counts as a host. Placing the largest subnets first keeps each on a multiple of its size.

          Going the other way, one **summary** route can cover several blocks. Its prefix is the leading bits that they all share. The blocks `10.0.4.0/24` and `10.0.5.0/24` differ only in bit 24, so they make `10.0.4.0/23`.
    problems:
      - id: landmarks-of-a-block
        title: Four addresses near a host
        skill: 1
        variants:
          - {o: 77, n: 22}
          - {o: 150, n: 21}
          - {o: 107, n: 19}
        let:
          s: 2^(24 - n)
          a: s * floor(o / s)
        prompt: |
          A host has the address `172.16.@{o}.9/@{n}`. Match each description to an address, as seen from this host's subnet.
        match:
          - left: The network address
            right: '`172.16.@{a}.0`'
            why: All @{32 - n} of its host bits are 0.
          - left: The broadcast address
            right: '`172.16.@{a + s - 1}.255`'
            why: All @{32 - n} of its host bits are 1.
          - left: An ordinary host
            right: '`172.16.@{a}.255`'
            why: It ends in 255, but its host bits in the third octet are 0, so it is in the middle of the block.
          - left: Outside the subnet
            right: '`172.16.@{a + s}.0`'
            why: This is where the next block of the same size begins.
        run:
          python: |
            import ipaddress
            net = ipaddress.ip_interface("172.16.@{o}.9/@{n}").network
            for a in [net[0], net[-1], net[255], net[-1] + 1]:
                print(a)
        steps:
          - title: Find where the prefix ends
            text: |
              It fixes @{n - 16} bits of the third octet and leaves @{24 - n} free. That octet runs in groups of $2^@{24 - n} = @{s}$.
          - title: Find the host's group
            text: |
              The multiple of @{s} at or below @{o} is @{a}, so the third octet runs from @{a} to @{a + s - 1}.
          - title: Mark the two ends
            text: |
              Only `172.16.@{a}.0` and `172.16.@{a + s - 1}.255` are reserved. Everything between them can be a host.
        takeaway: Only the very first and last addresses of a block are special, whatever the others end in.
      - id: prefix-for-a-lab
        title: A subnet for a lab
        skill: 2
        variants:
          - {h: 62}
          - {h: 255}
          - {h: 14}
        let:
          b: ceil(log2(h + 3))
        prompt: |
          A lab's subnet needs addresses for @{h} computers and one router interface. What is the **longest** IPv4 prefix that will do? Give the number after the slash.
        number:
          answer: 32 - b
          slips:
            - value: 33 - b
              why: That block has @{2^(b - 1)} addresses, but only @{2^(b - 1) - 2} can go to the @{h + 1} interfaces.
            - value: b
              why: That is the number of host bits. The prefix is the rest of the 32.
        verify: fits(n) = 2^(32 - n) - 2 > h; fits(answer) and not fits(answer + 1)
        steps:
          - title: Count every address that the subnet uses
            text: |
              Besides the computers, there are the router, the network address and the broadcast address. That makes $@{h} + 3 = @{h + 3}$.
          - title: Round up to a block size
            text: |
              A block of @{2^(b - 1)} is just too small, so it takes $2^@{b} = @{2^b}$.
          - title: Give the other bits to the prefix
            text: |
              With @{b} host bits, the prefix has $32 - @{b} = @{32 - b}$.
        takeaway: Count the router and the two reserved addresses before rounding up to a power of two.
      - id: neighbor-or-not
        title: Which address is a neighbor
        skill: 1
        variants:
          - {h: 68, m: 224}
          - {h: 131, m: 192}
          - {h: 50, m: 240}
        let:
          s: 256 - m
          a: s * floor(h / s)
        prompt: |
          A host has the address `192.168.5.@{h}` and the mask `255.255.255.@{m}`, whose 1 bits mark the prefix. Which address could be given to another **host** on the same subnet?
        choice:
          show: '`192.168.5.@{it}`'
          right: {value: a + s - 3}
          wrong:
            - value: a - 2
              why: It is close in value, but a subnet boundary falls at @{a}.
            - value: a
              why: Its host bits are all 0, so it names the network.
            - value: a + s - 1
              why: Its host bits are all 1, so it is the broadcast address.
        verify: bitAnd(answer, m) == bitAnd(h, m) and bitOr(answer, m) != 255 and bitOr(answer, m) != m
        steps:
          - title: Get the block size from the mask
            text: |
              The last octet is `@{bin(m, 8)}`. Its @{round(log2(s))} zeros are host bits, which give blocks of @{s}.
          - title: Find the host's block
            text: |
              Rounding @{h} down to a multiple of @{s} gives @{a}, so the block runs from @{a} to @{a + s - 1}.
          - title: Leave out the two ends
            text: |
              Hosts may use @{a + 1} to @{a + s - 2}, which includes @{a + s - 3}.
        takeaway: Two addresses share a subnet when their prefix bits match, and not when their values are close.
      - id: carve-three-subnets
        title: Three subnets from one block
        skill: 2
        kind: chain
        variants:
          - {a: 100, b: 40, c: 15}
          - {a: 50, b: 20, c: 7}
          - {a: 70, b: 25, c: 8}
        let:
          A: 2^ceil(log2(a + 2))
          B: 2^ceil(log2(b + 2))
          k: ceil(log2(c + 2))
        prompt: |
          The block `10.0.0.0/24` is split into subnets for @{c}, @{a} and @{b} hosts, routers included. Each gets the smallest block that fits. They are placed largest first, from the lowest address, with no gaps. Which block goes to the subnet of **@{c}** hosts?
        choice:
          show: '`10.0.0.@{it[1]}/@{it[2]}`'
          right: {value: '[A + B, 32 - k]'}
          wrong:
            - value: '[A + B, 33 - k]'
              why: That has @{2^(k - 1)} addresses, but only @{2^(k - 1) - 2} of them can be hosts.
            - value: '[a + b + 4, 32 - k]'
              why: That gives the larger subnets only the addresses that they use, but each takes a whole power of two.
            - value: '[A, 32 - k]'
              why: That starts right after the largest subnet, where the one with @{b} hosts belongs.
        run:
          python: |
            at = 0
            for hosts in sorted([@{c}, @{a}, @{b}], reverse=True):
                n = max(p for p in range(24, 31) if 2 ** (32 - p) - 2 >= hosts)
                last = "10.0.0.%d/%d" % (at, n)
                at += 2 ** (32 - n)
            print(last)
        steps:
          - title: Size each subnet
            text: |
              Add the two reserved addresses, and round up to a power of two.

              | Hosts | Needs | Block |
              |---|---|---|
              | @{a} | @{a + 2} | @{A} |
              | @{b} | @{b + 2} | @{B} |
              | @{c} | @{c + 2} | @{2^k} |
          - title: Lay out the two larger blocks
            text: |
              They take 0 to @{A - 1} and @{A} to @{A + B - 1}, so the next free address ends in @{A + B}.
          - title: Write the last block's prefix
            text: |
              Its @{2^k} addresses need @{k} host bits, which gives `10.0.0.@{A + B}/@{32 - k}`.
        takeaway: Round each subnet up to a power of two before finding where the next one starts.
      - id: one-summary-route
        title: One route for four networks
        skill: 1
        kind: chain
        variants:
          - {a: 22}
          - {a: 42}
          - {a: 78}
        let:
          k: floor(log2(bitXor(a, a + 3))) + 1
          s: 2^k * floor(a / 2^k)
        prompt: |
          A site has the four `/24` networks from `10.8.@{a}.0` through `10.8.@{a + 3}.0`. A single route must cover them all, even if it covers other addresses too. What is the longest prefix that it can have? Give the number after the slash.
        number:
          answer: 24 - k
          slips:
            - value: '22'
              why: A `/22` holds four such networks, but must start at a multiple of 4, and @{a} is not one.
            - value: 8 - k
              why: That counts the shared bits in the third octet alone, leaving out the 16 before it.
        run:
          python: |
            import ipaddress
            net = ipaddress.ip_network("10.8.@{a}.0/24")
            while ipaddress.ip_address("10.8.@{a + 3}.255") not in net:
                net = net.supernet()
            print(net.prefixlen)
        steps:
          - title: Write the two ends of the range in binary
            text: |
              The first 16 bits agree, so look at the third octet.

              ```text
              @{a}  @{bin(a, 8)}
              @{a + 3}  @{bin(a + 3, 8)}
              ```
          - title: Count the bits before the first difference
            text: |
              The two ends share @{8 - k}, and so does everything between them. The prefix has $16 + @{8 - k} = @{24 - k}$ bits.
          - title: Check what the route covers
            text: |
              The block `10.8.@{s}.0/@{24 - k}` runs from @{s} to @{s + 2^k - 1}. The site straddles its middle, so neither half would do.
        takeaway: A summary's length depends on how the networks are aligned as well as on how many there are.
  - id: forwarding-and-fragments
    title: Forwarding and Fragments
    cards:
      - title: The most specific route wins
        text: |
          A router compares a packet's destination with each prefix in its table. Of those that match, it uses the **longest**, wherever that sits in the table. The **default route** `0.0.0.0/0` matches everything, so it is used only when nothing else does.

          Suppose that the table has `10.0.0.0/8` and `10.2.8.0/21`. The second covers third octets 8 to 15. A packet for `10.2.9.1` matches both and follows the `/21`, while one for `10.2.16.1` follows the `/8`.
      - title: Cutting a packet to fit
        text: |
          An IPv4 packet that exceeds a link's **MTU**, its largest packet size, can be cut into **fragments**. Each has its own 20-byte header. Only the destination puts them back together.

          The **offset** field gives the position of a fragment's data in units of **8 bytes**, so every fragment but the last carries a multiple of 8. The **more fragments** flag is 0 only on the last.

          With an MTU of 400, there is room for 380 bytes, which rounds down to 376. The offsets are 0, 47, 94 and so on.
    problems:
      - id: longest-match
        title: Choosing an interface
        skill: 3
        variants:
          - {o: 86, key: R, n: 22}
          - {o: 89, key: Q, n: 20}
          - {o: 97, key: P, n: 18}
          - {o: 130, key: S, n: 0}
        prompt: |
          A router has this forwarding table. On which interface does it send a packet for `10.4.@{o}.7`?

          | Prefix | Interface |
          |---|---|
          | `10.4.64.0/18` | P |
          | `10.4.80.0/20` | Q |
          | `10.4.84.0/22` | R |
          | `0.0.0.0/0` | S |
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Interface P
              why: '@{o < 128 ? "That is the first route that matches, but a longer prefix matches too" : "That route ends where the third octet is 127"}.'
            - id: Q
              text: Interface Q
              why: '@{o < 96 ? "That route matches, but a still more specific one lies inside it" : "That route ends where the third octet is 95"}.'
            - id: R
              text: Interface R
              why: That is the longest prefix in the table, but it covers only third octets 84 to 87.
            - id: S
              text: Interface S
              why: The default route is for packets that match nothing else.
        run:
          python: |
            import ipaddress as ip
            t = zip(["10.4.64.0/18", "10.4.80.0/20", "10.4.84.0/22", "0.0.0.0/0"], "PQRS")
            print(max((ip.ip_network(p).prefixlen, k) for p, k in t if ip.ip_address("10.4.@{o}.7") in ip.ip_network(p))[1])
        steps:
          - title: Turn each prefix into a range
            text: |
              The three specific routes leave 6, 4 and 2 bits of the third octet free.

              | Route | Third octet |
              |---|---|
              | P | 64 to 127 |
              | Q | 80 to 95 |
              | R | 84 to 87 |
          - title: Find all that contain the destination
            text: |
              The value @{o} is in @{o < 88 ? "all three ranges" : (o < 96 ? "the ranges of P and Q" : (o < 128 ? "the range of P alone" : "none of these ranges"))}. The default route always matches.
          - title: Take the most specific
            text: |
              The longest match is the `/@{n}`, so the packet leaves on @{key}.
        takeaway: Find every prefix that matches, and then choose the longest of them.
      - id: offset-of-the-last-fragment
        title: The last fragment's offset
        skill: 4
        variants:
          - {L: 3000, M: 1000}
          - {L: 1500, M: 576}
          - {L: 4000, M: 1400}
        let:
          d: 8 * floor((M - 20) / 8)
          n: ceil((L - 20) / d) - 1
        prompt: |
          An IPv4 packet of @{L} bytes, including a 20-byte header, must cross a link with an MTU of @{M} bytes. Each fragment in turn is made as large as possible. What value is in the **offset field** of the last fragment?
        number:
          answer: n * d / 8
          slips:
            - value: n * d
              why: That is the position in bytes, but the field counts units of 8 bytes.
            - value: n * M / 8
              why: That counts the earlier fragments' headers as data.
        run:
          python: |
            left, offset = @{L} - 20, 0
            while left + 20 > @{M}:
                units = max(u for u in range(200) if 20 + 8 * u <= @{M})
                left -= 8 * units
                offset += units
            print(offset)
        steps:
          - title: Find the data in a full fragment
            text: |
              The header leaves $@{M} - 20 = @{M - 20}$ bytes. The largest multiple of 8 that fits is @{d}.
          - title: Count the full fragments
            text: |
              The packet has @{L - 20} bytes of data. After $@{n} \times @{d} = @{n * d}$, the remaining @{L - 20 - n * d} fit in the last fragment.
          - title: Express its position in the field's units
            text: |
              Its data starts at byte @{n * d}, so the field holds $@{n * d}/8 = @{n * d / 8}$.
        takeaway: A fragment's offset counts only the data before it, in units of 8 bytes.
      - id: size-from-a-fragment
        title: The whole from one piece
        skill: 4
        variants:
          - {o: 370, L: 540}
          - {o: 185, L: 320}
          - {o: 555, L: 1000}
        prompt: |
          A host receives one IPv4 fragment with these fields. All headers are 20 bytes long. What was the total length of the original packet?

          | Field | Value |
          |---|---|
          | Total length | @{L} |
          | More fragments | 0 |
          | Offset | @{o} |
        number:
          answer: 8 * o + L
          unit: bytes
          slips:
            - value: o + L
              why: That reads the offset as a number of bytes.
            - value: 8 * o + L - 20
              why: That is the original data, without the original packet's header.
        verify: (answer - 20 - (L - 20)) / 8 == o
        steps:
          - title: Work out which piece this is
            text: |
              With no more fragments to follow, its data ends where the original data ended.
          - title: Find how much data there was
            text: |
              The offset puts $8 \times @{o} = @{8 * o}$ bytes before it, and it holds $@{L} - 20 = @{L - 20}$ itself.
          - title: Restore the one header
            text: |
              The original had a single header, however many fragments were made.
              $$@{8 * o} + @{L - 20} + 20 = @{8 * o + L}$$
        takeaway: The last fragment alone tells a receiver how long the whole packet is.
      - id: addresses-on-an-interface
        title: How much one route really carries
        skill: 3
        kind: chain
        variants:
          - {a: 22, b: 24, c: 26}
          - {a: 23, b: 25, c: 28}
          - {a: 21, b: 23, c: 25}
        let:
          A: 2^(32 - a)
          B: 2^(32 - b)
          C: 2^(32 - c)
        prompt: |
          A router uses longest prefix match on this table. How many different destination addresses does it send to interface **P**? Count network and broadcast addresses too.

          | Prefix | Interface |
          |---|---|
          | `10.0.8.0/@{a}` | P |
          | `10.0.8.0/@{b}` | Q |
          | `10.0.8.0/@{c}` | R |
        number:
          answer: A - B
          slips:
            - value: A
              why: That is all that P's prefix matches, but longer prefixes take some of it.
            - value: A - B - C
              why: That removes R's addresses twice, since they lie inside Q's block.
        run:
          python: |
            t = [(@{a}, "P"), (@{b}, "Q"), (@{c}, "R")]
            print(sum(max([(n, k) for n, k in t if x >> (32 - n) == 2048 >> (32 - n)] + [(0, "")])[1] == "P" for x in range(8192)))
        steps:
          - title: Find the size of each block
            text: |
              The prefixes leave @{32 - a}, @{32 - b} and @{32 - c} bits free, for @{A}, @{B} and @{C} addresses.
          - title: See how the blocks overlap
            text: |
              All start at the same address, so R lies inside Q, and Q lies inside P.
          - title: Remove what the longer prefixes claim
            text: |
              R takes its addresses from Q. So P loses only Q's block, and keeps $@{A} - @{B} = @{A - B}$.
        takeaway: A longer prefix cuts a hole in the block that immediately encloses it.
      - id: fragments-of-fragments
        title: Two narrow links in a row
        skill: 4
        kind: chain
        variants:
          - {D: 4000, M: 700}
          - {D: 4600, M: 1300}
          - {D: 3000, M: 500}
        let:
          n: floor(D / 1480)
          r: D - 1480 * n
          d: M - 20
          k: ceil(1480 / d)
        prompt: |
          An IPv4 packet with @{D} bytes of **data** crosses a link with an MTU of 1500 bytes, and then one with an MTU of @{M} bytes. Headers are 20 bytes, and each fragment in turn is made as large as possible. How many fragments reach the destination?
        number:
          answer: n * k + ceil(r / d)
          slips:
            - value: ceil(D / d)
              why: That has the router rebuilding the packet before cutting it again. Only the destination reassembles.
            - value: (n + 1) * k
              why: That cuts the short last fragment into as many pieces as a full one.
        run:
          python: |
            parts = [@{D}]
            for mtu in [1500, @{M}]:
                room = (mtu - 20) // 8 * 8
                parts = [min(room, p - s) for p in parts for s in range(0, p, room)]
            print(len(parts))
        steps:
          - title: Cut the packet for the first link
            text: |
              Each fragment can hold 1480 bytes, which gives @{n} full ones and a last one with @{r} bytes.
          - title: Cut each fragment by itself for the second
            text: |
              Now only @{d} bytes fit.
              $$\begin{aligned} \lceil 1480/@{d} \rceil &= @{k} \\ \lceil @{r}/@{d} \rceil &= @{ceil(r / d)} \end{aligned}$$
          - title: Count the pieces
            text: |
              Leftovers of different fragments are never joined on the way, so $@{n} \times @{k} + @{ceil(r / d)} = @{n * k + ceil(r / d)}$ arrive.
        takeaway: Fragmenting twice can make more pieces than fragmenting once for the smallest MTU.
  - id: nat-and-ipv6
    title: NAT and IPv6
    cards:
      - title: Many hosts behind one address
        text: |
          A router doing **network address translation** (NAT) rewrites the **source** of each outgoing packet, to its own outside address and a port that it chooses. It records the pairing in a table.

          A reply comes to that port, and the router rewrites its **destination** to the inside address and port. If `10.0.0.2:3000` was mapped to port 9000, a reply to port 9000 goes to `10.0.0.2:3000`. A packet with no entry is dropped. An entry keeps its port until some time after the flow falls silent.
      - title: Writing IPv6 addresses
        text: |
          An IPv6 address has 128 bits, written as eight groups of four hex digits. To shorten it, drop each group's **leading** zeros. Then replace the **longest** run of two or more zero groups with `::`, taking the first if runs tie. It may appear only once. So `fe80:0:0:0:0:0:0:00a0` becomes `fe80::a0`.

          A group is 16 bits and a digit is 4. A `/48` fixes three groups, and a `/52` fixes one digit more. Put the leading zeros back before comparing digits.
    problems:
      - id: shorten-an-address
        title: The standard short form
        skill: 6
        variants:
          - {g: 00a0, s: a0, t: a}
          - {g: 0c00, s: c00, t: c}
          - {g: 0bd0, s: bd0, t: bd}
        prompt: |
          What is the standard short form of this IPv6 address, which is written over two lines?

          ```text
          2001:0db8:0000:0000:
          @{g}:0000:0000:0000
          ```
        choice:
          right: '`2001:db8:0:0:@{s}::`'
          wrong:
            - text: '`2001:db8::@{s}::`'
              why: With two gaps, a reader cannot tell how many zero groups belong in each.
            - text: '`2001:db8:0:0:@{t}::`'
              why: That drops trailing zeros, which changes the group's value.
            - text: '`2001:db8::@{s}:0:0:0`'
              why: That is the same address, but the standard form replaces the longer run of zeros.
        run:
          python: |
            import ipaddress
            print(ipaddress.ip_address("2001:0db8:0000:0000:@{g}:0000:0000:0000"))
        steps:
          - title: Trim each group
            text: |
              Only leading zeros can go, which leaves `2001:db8:0:0:@{s}:0:0:0`.
          - title: Compare the runs of zero groups
            text: |
              There are two before `@{s}` and three after it, so the later run becomes `::`.
          - title: Check by expanding again
            text: |
              The form `2001:db8:0:0:@{s}::` shows five groups, so the gap stands for $8 - 5 = 3$ more.
        takeaway: Drop only leading zeros, and use the double colon once, on the longest run.
      - id: reply-through-nat
        title: A reply at a home router
        skill: 5
        variants:
          - {p: 5002, key: a}
          - {p: 5001, key: c}
          - {p: 4000, key: drop}
        prompt: |
          A NAT router has only these entries. A UDP packet from the server that all three flows use arrives at its outside address, with destination port @{p}. Where does the packet go?

          | Inside | Outside port |
          |---|---|
          | `10.0.0.5:5001` | 5002 |
          | `10.0.0.6:5002` | 5003 |
          | `10.0.0.7:4000` | 5001 |
        choice:
          pick: key
          options:
            - id: a
              text: To `10.0.0.5:5001`
              why: The outside world knows that flow by port 5002, whatever port it uses inside.
            - id: b
              text: To `10.0.0.6:5002`
              why: Replies for that flow come to port 5003, since the server never sees its inside port.
            - id: c
              text: To `10.0.0.7:4000`
              why: Only a packet for outside port 5001 is translated to that socket.
            - id: drop
              text: Nowhere, as it is dropped
              why: A packet is dropped when its port has no entry, but port @{p} has one.
        run:
          python: |
            print({5002: "a", 5003: "b", 5001: "c"}.get(@{p}, "drop"))
        steps:
          - title: Decide which ports the server has seen
            text: |
              The router replaced each inside port on the way out, so replies are addressed to outside ports.
          - title: Look up the packet's port
            text: |
              In the outside column, @{p} @{key == "drop" ? "does not appear" : "appears once"}. Its appearance as an inside port is irrelevant.
          - title: Act on the result
            text: |
              @{key == "drop" ? "With no entry, the router has no host to send the packet to, and drops it" : (key == "a" ? "The router rewrites the destination to host 10.0.0.5 and port 5001" : "The router rewrites the destination to host 10.0.0.7 and port 4000")}.
        takeaway: A NAT router looks up an incoming packet by its outside port, and restores both address and port.
      - id: two-nats
        title: Out and back through two NATs
        skill: 5
        kind: chain
        prompt: |
          A laptop at `192.168.1.8` sends a request to a server at `203.0.113.9`. It passes a home NAT whose outside address is `100.64.0.5`, and then a provider's NAT whose outside address is `198.51.100.2`. Match each field to its address.
        match:
          - left: Request's source, at the server
            right: '`198.51.100.2`'
            why: The provider's NAT was the last to rewrite the source.
          - left: Reply's destination, between the NATs
            right: '`100.64.0.5`'
            why: The provider's NAT restores the source that it saw, which was the home router.
          - left: Reply's source, at the laptop
            right: '`203.0.113.9`'
            why: Neither NAT changes the address of the far end.
          - left: Reply's destination, in the home
            right: '`192.168.1.8`'
            why: The home NAT undoes its own translation last.
        steps:
          - title: Follow the request outward
            text: |
              Each NAT rewrites only the source. It goes from `192.168.1.8` to `100.64.0.5`, and then to `198.51.100.2`.
          - title: Let the server answer
            text: |
              It replies from its own address to the source that it saw.
          - title: Follow the reply inward
            text: |
              Each NAT rewrites only the destination, in the reverse order. The source stays `203.0.113.9` all the way.
        takeaway: NAT rewrites sources on the way out and destinations on the way back.
      - id: inside-an-ipv6-prefix
        title: An address inside a prefix
        skill: 6
        kind: chain
        variants:
          - {g: 2560, n: 56}
          - {g: 3072, n: 54}
          - {g: 1664, n: 57}
        let:
          s: 2^(64 - n)
        prompt: |
          A site has the prefix `2001:DB8:5:@{hex(g)}::/@{n}`. Which of these addresses lies inside it?
        choice:
          show: '`2001:DB8:5:@{hex(it)}::1`'
          right: {value: g + s - 3}
          wrong:
            - value: 16 * g
              why: That pads the fourth group on the right, but the missing zero belongs on the left.
            - value: g + s
              why: That begins the next block of this size, so one of its prefix bits differs.
            - value: g / 16
              why: That starts with the same digits, but in full its fourth group is `@{hex(g / 16, 4)}`.
        verify: rightArithShift(answer, 64 - n) == rightArithShift(g, 64 - n)
        steps:
          - title: Find where the prefix ends
            text: |
              Three groups make 48 bits, so it also fixes the first $@{n} - 48 = @{n - 48}$ bits of the fourth.
          - title: Write that group in full
            text: |
              With its leading zero it is `@{hex(g, 4)}`, or `@{bin(g, 16)}`.
          - title: Let the free bits vary
            text: |
              Its last @{64 - n} bits take it from `@{hex(g, 4)}` to `@{hex(g + s - 1, 4)}`. That range includes `@{hex(g + s - 3, 4)}`.
        takeaway: Expand an IPv6 group to four digits before you compare it with a prefix.
      - id: homes-per-address
        title: How many homes can share an address
        skill: 5
        kind: chain
        variants:
          - {r: 2, a: 30, w: 120}
          - {r: 4, a: 20, w: 180}
          - {r: 0.5, a: 100, w: 300}
        prompt: |
          A provider's NAT has 60,000 UDP ports on one outside address, and gives each flow a port of its own. Each home starts @{60 * r} flows a minute at a steady pace. A flow is active for @{a} s, and its entry is kept for @{w} s more. How many homes can share the address?
        number:
          answer: 60000 / (r * (a + w))
          slips:
            - value: 60000 / (r * a)
              why: That frees a port as soon as its flow ends, but the router cannot tell that a UDP flow is over.
            - value: 60000 / (r * w)
              why: That counts only the idle time, but the port is also held while the flow is active.
        verify: near(sumOf(f(t) = answer * r, 1, a + w), 60000)
        steps:
          - title: Find how long one flow holds a port
            text: |
              The entry lasts through the activity and the idle timer, for $@{a} + @{w} = @{a + w}$ s.
          - title: Find the ports that one home holds at once
            text: |
              Every flow that it started in the last @{a + w} s still has one.
              $$\frac{@{60 * r}}{60} \times @{a + w} = @{r * (a + w)}$$
          - title: Share out the pool
            text: |
              The ports run out at $60{,}000/@{r * (a + w)} = @{60000 / (r * (a + w))}$ homes.
        takeaway: The NAT entries in use equal the rate of new flows times the lifetime of an entry.
