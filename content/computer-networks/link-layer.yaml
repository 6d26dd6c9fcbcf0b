skills:
  - Compute a CRC and tell which errors it catches
  - Find the efficiency of slotted ALOHA
  - Relate frame size to collision detection
  - Trace a learning switch
  - Find the broadcast domains made by routers and VLANs
  - Follow DHCP, ARP and DNS after joining a LAN
lessons:
  - id: errors-and-collisions
    title: Errors and Collisions
    cards:
      - title: Division without carries
        text: |
          A **cyclic redundancy check** (CRC) uses an agreed **generator** of $r + 1$ bits. Append $r$ zeros to the data. Line the generator up under the leftmost 1 and XOR, and repeat until only the last $r$ bits can be nonzero. They are the CRC, and replace the zeros.

          With data `110` and generator `101`, `11000` becomes `01100`, `00110` and `00011`. The frame sent is `11011`.

          The receiver divides in the same way and expects a remainder of zero. Damage is missed only if the pattern of flipped bits itself divides exactly.
      - title: Taking a chance on a slot
        text: |
          In **slotted ALOHA**, each of $N$ busy stations sends in a slot with probability $p$, independently. A slot is **idle** if none sends, a **success** if exactly one does, and a **collision** otherwise.

          One given station succeeds with probability $p(1 - p)^{N - 1}$. The **efficiency**, or share of slots that succeed, is $N$ times that. Two stations with $p = 0.5$ get $2 \times 0.5 \times 0.5 = 0.5$.

          Efficiency peaks at $p = 1/N$, and that peak falls toward 37% as $N$ grows.
    problems:
      - id: crc-of-five-bits
        title: The check bits of a short frame
        skill: 1
        variants:
          - {d: 25, g: 11, bare: 4, four: 5}
          - {d: 28, g: 13, bare: 6, four: 5}
          - {d: 27, g: 11, bare: 6, four: 2}
        let:
          a: bitXor(8 * d, 16 * g)
          b: 'a >= 64 ? bitXor(a, 8 * g) : a'
          c: 'b >= 32 ? bitXor(b, 4 * g) : b'
          f: 'c >= 16 ? bitXor(c, 2 * g) : c'
          r: 'f >= 8 ? bitXor(f, g) : f'
        prompt: |
          A link uses the CRC generator `@{bin(g)}`, with no initial value or final inversion. Which check bits follow the data `@{bin(d)}`?
        choice:
          show: '`@{bin(it, 3)}`'
          right: {value: r}
          wrong:
            - value: bare
              why: That divides the data without appending any zeros.
            - value: four
              why: That appends four zeros, but the count is one less than the generator's length.
            - value: mod(8 * d, g)
              why: That is the remainder of ordinary division. A CRC subtracts by XOR, with no borrowing.
        verify: 'iterate(s(w, k) = w >= 2^(8 - k) ? bitXor(w, g * 2^(5 - k)) : w, 8 * d + answer, 5) == 0'
        steps:
          - title: Make room for the check bits
            text: |
              A generator of 4 bits leaves a remainder of 3, so start from `@{bin(8 * d, 8)}`.
          - title: Clear the five data positions from the left
            text: |
              Where a position holds a 1, XOR with the generator lined up there.

              | Position | XOR with | Leaves |
              |---|---|---|
              | 1 | `@{bin(16 * g, 8)}` | `@{bin(a, 8)}` |
              | 2 | `@{bin(bitXor(a, b), 8)}` | `@{bin(b, 8)}` |
              | 3 | `@{bin(bitXor(b, c), 8)}` | `@{bin(c, 8)}` |
              | 4 | `@{bin(bitXor(c, f), 8)}` | `@{bin(f, 8)}` |
              | 5 | `@{bin(bitXor(f, r), 8)}` | `@{bin(r, 8)}` |
          - title: Read the remainder
            text: |
              It is `@{bin(r, 3)}`, so the frame is `@{bin(8 * d + r, 8)}`, which the generator divides exactly.
        takeaway: Append one zero fewer than the generator has bits, and divide using XOR.
      - id: useful-slots
        title: The share of useful slots
        skill: 2
        variants:
          - {N: 4, p: 0.2}
          - {N: 5, p: 0.3}
          - {N: 3, p: 0.6}
        let:
          s: p * (1 - p)^(N - 1)
        prompt: |
          On a slotted ALOHA channel, each of @{N} stations sends in every slot with probability @{p}, independently. What percent of slots carry a frame successfully?
        number:
          answer: 100 * N * s
          decimals: 1
          unit: '%'
          slips:
            - value: 100 * s
              why: That is the success rate of one particular station, and any of the @{N} may be the one.
            - value: 100 * (1 - (1 - p)^N)
              why: That counts every slot in which somebody sends, including the collisions.
        verify: near(answer / 100, binomialCdf(1, N, p) - binomialCdf(0, N, p))
        steps:
          - title: Find one station's chance of success
            text: |
              It must send while the other @{N - 1} stay silent.
              $$@{p} \times @{1 - p}^@{N - 1} = @{s}$$
          - title: Allow any station to be the sender
            text: |
              Two cannot succeed in one slot, so their chances add.
              $$@{N} \times @{s} \approx @{fix(100 * N * s, 1)}\%$$
          - title: Compare with the best load
            text: |
              The stations offer @{N * p} frames a slot on average. The best is 1, so they would gain by sending @{N * p > 1 ? "less" : "more"} often.
        takeaway: A slot succeeds only when exactly one station sends in it.
      - id: wait-among-unequals
        title: A station among busier ones
        skill: 2
        kind: chain
        variants:
          - {a: 0.2, b: 0.5, c: 0.5}
          - {a: 0.25, b: 0.5, c: 0.36}
          - {a: 0.1, b: 0.6, c: 0.5}
        let:
          s: a * (1 - b) * (1 - c)
        prompt: |
          Stations A, B and C always have frames waiting on a slotted ALOHA channel. They send independently in each slot with probabilities @{a}, @{b} and @{c}. On average, how many slots does A take for each frame that it gets through?
        number:
          answer: 1 / s
          decimals: 1
          unit: slots
          slips:
            - value: 1 / a
              why: That is the spacing of A's attempts, many of which collide.
            - value: a / s
              why: That is the number of attempts for each success. A also sits out many slots.
        verify: near(answer, sumOf(f(k) = (1 - a * (1 - (b + c - b * c)))^k, 0, 2000), 1e-5)
        steps:
          - title: Find how often the channel is left free for A
            text: |
              Both of the others must be silent, with probability $@{1 - b} \times @{1 - c} = @{s / a}$.
          - title: Find how often A uses such a slot
            text: |
              It cannot know which slots are free, so its chance of success is $@{a} \times @{s / a} = @{s}$.
          - title: Turn the chance into a wait
            text: |
              Slots are independent tries, so a success comes once in $1/@{s} = @{1 / s}$ slots.
        takeaway: The mean number of slots for a success is one over the chance of success in a slot.
      - id: collisions-from-silence
        title: Collisions inferred from silence
        skill: 2
        kind: chain
        variants:
          - {N: 3, I: 21.6}
          - {N: 4, I: 24.01}
          - {N: 3, I: 51.2}
        let:
          q: round((I / 100)^(1 / N), 6)
          S: 100 * N * (1 - q) * q^(N - 1)
        prompt: |
          A slotted ALOHA channel has @{N} stations, which send independently with the same probability. A monitor finds that @{I}% of slots are idle. What percent of slots hold a **collision**?
        number:
          answer: 100 - I - S
          decimals: 1
          unit: '%'
          slips:
            - value: 100 - I
              why: That counts every busy slot, including those with just one sender.
            - value: S
              why: That is the share of slots that succeed.
        verify: p = root(f(x) = binomialPmf(0, N, x) - I / 100, 0.01, 0.99); near(answer / 100, sumOf(g(k) = binomialPmf(k, N, p), 2, N), 1e-5)
        steps:
          - title: Recover the sending probability
            text: |
              An idle slot needs all @{N} stations to be silent.
              $$1 - p = @{I / 100}^{1/@{N}} = @{q}$$
          - title: Find the share of successes
            text: |
              Each station sends with probability @{1 - q}, and exactly one must.
              $$@{N} \times @{1 - q} \times @{q}^@{N - 1} = @{S}\%$$
          - title: Take what is left
            text: |
              A slot that is neither idle nor a success is a collision. In percent,
              $$100 - @{I} - @{S} = @{100 - I - S}$$
        takeaway: Idle slots, successes and collisions together account for every slot.
      - id: error-a-crc-misses
        title: An error that gets past a CRC
        skill: 1
        kind: chain
        variants:
          - {g: 11, s: 1}
          - {g: 13, s: 1}
          - {g: 11, s: 2}
        let:
          E: bitXor(g, g * 2^s)
        prompt: |
          Frames of 7 bits are protected by a CRC with generator `@{bin(g)}`. In each error pattern below, a 1 marks a bit that is flipped on the way. Which pattern goes **undetected**?
        choice:
          show: '`@{bin(it, 7)}`'
          right: {value: E}
          wrong:
            - value: g * (1 + 2^s)
              why: That is @{1 + 2^s} times the generator in ordinary arithmetic, but a CRC adds without carries.
            - value: '7'
              why: These flips hit only the check bits, but those are divided too, and leave the remainder `111`.
            - value: '56'
              why: A burst that is shorter than the generator cannot be a multiple of it.
        verify: 'iterate(f(w, k) = w >= 2^(7 - k) ? bitXor(w, g * 2^(4 - k)) : w, answer, 4) == 0'
        steps:
          - title: Separate the error from the data
            text: |
              The frame that was sent leaves no remainder. So the receiver's remainder is that of the error pattern alone, whatever the data.
          - title: Describe the patterns that leave none
            text: |
              They are made by XORing shifted copies of the generator, since division removes such copies one by one.
          - title: Divide to find the one that vanishes
            text: |
              The pattern `@{bin(E, 7)}` XOR `@{bin(g * 2^s, 7)}` leaves `@{bin(g, 7)}`. That is the generator itself, so one more XOR leaves zero.
        takeaway: A CRC misses exactly those errors that are XORs of shifted copies of its generator.
  - id: ethernet-and-switches
    title: Ethernet and Switches
    cards:
      - title: Still talking when the news returns
        text: |
          On a shared cable, an Ethernet station listens before and **while** it sends, a method called CSMA/CD. Another station may start just before the first signal reaches it. The first learns of the collision only when the other's signal gets back, up to two one-way delays $\tau$ after it began.

          It must still be sending then, so a frame of $L$ bits at rate $R$ needs
          $$\frac{L}{R} \ge 2\tau$$
          A rate of 10 Mb/s is 10 bits per microsecond (µs). With a delay of 5 µs each way, frames need at least 100 bits.
        figures:
          - alt: Time runs to the right. A's signal crosses to B, which starts just before it arrives. B's signal reaches A two one-way delays after A began.
            diagram: |
              line 0,2.2 9,2.2 gray
              line 0,0 9,0 gray
              text -0.1,2.2 "A" left
              text -0.1,0 "B" left
              arrow 0.5,2.2 4.5,0 blue
              arrow 4.4,0 8.4,2.2 orange
              text 4.4,-0.5 "B starts"
              dim 0.5,2.2 8.4,2.2 "Up to 2τ" above
      - title: Learn from the source, forward by the destination
        text: |
          When a frame arrives, a switch records its **source** address against the port that it came in on, replacing any older entry. Then it looks up the **destination**.

          - If that is unknown, it **floods** the frame to every other port.
          - If it is on another port, it **forwards** the frame there alone.
          - If it is on the arrival port, it **discards** the frame.

          With an empty table, a frame from X to Y is flooded. Y's reply goes only to X, whose port is now known. A host that never sends is never learned, and an entry **ages out** if its host sends nothing for a while.
    problems:
      - id: shortest-safe-frame
        title: The shortest safe frame
        skill: 3
        variants:
          - {R: 10, d: 2000, r: 6}
          - {R: 100, d: 200, r: 1.4}
          - {R: 20, d: 1200, r: 4}
        let:
          t: d / 200 + r
        prompt: |
          A CSMA/CD network runs at @{R} Mb/s. Its farthest stations are shown. Signals travel 200 m per microsecond, and the repeater adds @{r} µs each time that a signal passes. What is the shortest frame, in **bytes**, that lets a sender detect any collision?
        figures:
          - alt: A and B are joined by @{d} m of cable, with one repeater between them.
            diagram: |
              rect 0,0 1.2,1.2 "A" fill blue
              rect 3.5,0 6.5,1.2 "Repeater" fill gray
              rect 8.8,0 10,1.2 "B" fill blue
              line 1.2,0.6 3.5,0.6
              line 6.5,0.6 8.8,0.6
              dim 1.2,0 8.8,0 "@{d} m" below
        number:
          answer: t * R / 4
          unit: bytes
          slips:
            - value: t * R / 8
              why: That lasts only until the signal reaches the far end. News of a collision must also come back.
            - value: d / 200 * R / 4
              why: That leaves out the repeater, which delays the signal in both directions.
            - value: 2 * t * R
              why: That is the length in bits.
        verify: near(8 * answer / (R * 1e6) * 1e6, d / 200 + r + r + d / 200)
        steps:
          - title: Find the delay from end to end
            text: |
              The cable and the repeater both count.
              $$\frac{@{d}}{200} + @{r} = @{t}$$
              That is in microseconds.
          - title: Take the worst case
            text: |
              B may start just as A's signal arrives, so A hears nothing wrong for $2 \times @{t} = @{2 * t}$ µs.
          - title: Keep A sending for that long
            text: |
              It sends $@{R} \times @{2 * t} = @{2 * t * R}$ bits in that time, which is @{t * R / 4} bytes.
        takeaway: A frame must last a whole round trip for its sender to be sure of hearing a collision.
      - id: third-frame
        title: Where the third frame goes
        skill: 4
        variants:
          - {to: B, key: flood}
          - {to: C, key: p3}
          - {to: A, key: p1}
        prompt: |
          The switch starts with an empty table. A sends a frame to B, and then C sends one to A. No other frames are sent until **D sends one to @{to}**. On which ports does that frame leave?
        figures:
          - alt: Hosts A, B, C and D are on ports 1, 2, 3 and 4 of one switch.
            graph: |
              graph {
                layout=neato
                Switch [shape=box, pos="1.4,0!"]; A [pos="0,0.55!"]; B [pos="0,-0.55!"]; C [pos="2.8,0.55!"]; D [pos="2.8,-0.55!"]
                Switch -- A [label=1]; Switch -- B [label=2]; Switch -- C [label=3]; Switch -- D [label=4]
              }
        choice:
          pick: key
          options:
            - id: p1
              text: Port 1 only
              why: The table lists A on that port, and this frame is not for A.
            - id: p2
              text: Port 2 only
              why: B has sent nothing, so the switch has no entry for that port.
            - id: p3
              text: Port 3 only
              why: Only a frame for C would be sent to that port alone.
            - id: flood
              text: Ports 1, 2 and 3
              why: Flooding is for an unknown destination, but the switch learned @{to} when that host sent a frame.
            - id: all
              text: Ports 1, 2, 3 and 4
              why: A switch never sends a frame back out of the port that it came in on.
        run:
          python: |
            port, table = dict(A=1, B=2, C=3, D=4), {}
            for s, d in ["AB", "CA", "D@{to}"]:
                table[s] = port[s]
                out = "p%d" % table[d] if d in table else "flood"
            print(out)
        steps:
          - title: Build the table from the earlier frames
            text: |
              Only sources are learned, so it has A on port 1 and C on port 3. Receiving a frame did not reveal B.
          - title: Look up the new frame's destination
            text: |
              The switch adds D on port 4, and finds that @{to} is @{to == "B" ? "not in" : "in"} the table.
          - title: Send the frame
            text: |
              @{to == "B" ? "It is flooded on ports 1, 2 and 3, which is every port but the one that it came from" : (to == "A" ? "It goes out on port 1 alone" : "It goes out on port 3 alone")}.
        takeaway: A switch learns where a host is only when that host sends.
      - id: reach-at-a-higher-rate
        title: A faster shared cable
        skill: 3
        kind: chain
        variants:
          - {L: 64, R: 100, r: 1.5}
          - {L: 512, R: 1000, r: 1}
          - {L: 64, R: 40, r: 2}
        let:
          T: 8 * L / R
        prompt: |
          A CSMA/CD network is to run at @{R} Mb/s, with frames as short as @{L} bytes. Its electronics add @{r} µs to each **one-way** trip, and signals travel 200 m per microsecond. How far apart can two stations be if every collision must be detected?
        number:
          answer: 200 * (T / 2 - r)
          decimals: 0
          unit: m
          slips:
            - value: 200 * (T - r)
              why: That allows the whole frame time for a one-way trip.
            - value: 100 * (T - r)
              why: That counts the electronics once, but the signal meets that delay in each direction.
        verify: near(2 * (answer / 200 + r) * R / 8, L)
        steps:
          - title: Find how long the shortest frame lasts
            text: |
              This is all the time that a sender has to notice a collision, $@{8 * L}/@{R} = @{T}$ µs.
          - title: Find the time that is left for the cable
            text: |
              Half is for each direction, and the electronics use part of that. In microseconds,
              $$\frac{@{T}}{2} - @{r} = @{T / 2 - r}$$
          - title: Turn it into a length
            text: |
              A signal covers $200 \times @{T / 2 - r} = @{200 * (T / 2 - r)}$ m in that time.
        takeaway: A faster shared link needs either longer frames or a shorter cable.
      - id: frames-seen-by-a-bystander
        title: What a silent host receives
        skill: 4
        kind: chain
        variants:
          - {f: [AB, BA, CB, AC], n: 2, tale: 'Nobody knows B, so the first frame is flooded everywhere. S1 sends the reply straight to A, so S2 never learns B', rest: 'S2 must therefore flood the frame from C to B. Both switches learn C from it, and the last frame goes straight there'}
          - {f: [AC, CA, BC, CB], n: 1, tale: 'Nobody knows C, so the first frame is flooded everywhere. The reply crosses both switches, and both learn C', rest: 'The frame from B follows those entries and teaches both switches B, so the last frame is not flooded either'}
          - {f: [AB, CB, BA, CB], n: 3, tale: 'B has not sent anything yet, so both of the first two frames are flooded everywhere', rest: 'S1 sends the frame from B straight to A, so S2 never learns B and floods the last frame too'}
        prompt: |
          Both switches start with empty tables. Four frames are sent in the order @{f}, where AB means a frame from A to B. How many of them arrive on the cable to host **D**?
        figures:
          - alt: Hosts A and B are on switch S1. Hosts C and D are on switch S2. One link joins the switches.
            graph: |
              graph {
                layout=neato
                A [pos="0,0.45!"]; B [pos="0,-0.45!"]; S1 [shape=box, pos="1,0!"]; S2 [shape=box, pos="2,0!"]; C [pos="3,0.45!"]; D [pos="3,-0.45!"]
                A -- S1; B -- S1; S1 -- S2; S2 -- C; S2 -- D
              }
        number:
          answer: n
          slips:
            - value: n - 1
              why: '@{n == 1 ? "No frame is addressed to D, but a flooded frame reaches it anyway" : "That lets S2 learn B from a frame that never left S1"}.'
            - value: '4'
              why: That treats the switches as hubs, which repeat every frame on every port.
        run:
          python: |
            ports = {"1": "AB2", "2": "CD1"}
            table, seen = {"1": {}, "2": {}}, []
            def go(at, came, s, d):
                if at not in ports:
                    return seen.append(at)
                table[at][s] = came
                for p in table[at].get(d, ports[at]):
                    if p != came:
                        go(p, at, s, d)
            for s, d in @{f}:
                go("1" if s in "AB" else "2", s, s, d)
            print(seen.count("D"))
        steps:
          - title: Decide when a frame can reach a bystander
            text: |
              Nothing is addressed to D, so it gets only what S2 floods. Each switch learns only from frames that reach it.
          - title: Trace the first two frames
            text: |
              @{tale}.
          - title: Trace the other two
            text: |
              @{rest}. In all, D receives @{plural(n, "frame")}.
        takeaway: Each switch has its own table, so one may flood a frame whose destination another knows.
      - id: host-that-moves
        title: A laptop on a new port
        skill: 4
        kind: chain
        prompt: |
          A switch has learned a laptop on port 1, behind a hub. The laptop moves to port 2 and stays silent, while port 1 stays up. A server on port 3 keeps sending it frames, and the laptop answers the first that it gets. Order the events.
        order:
          - text: Frames for the laptop go to port 1 alone
            why: The switch has seen nothing that contradicts its entry.
          - text: The laptop's entry ages out
            why: Only frames from the laptop would refresh it, and frames to it do not.
          - text: A frame for the laptop is flooded
            why: With the entry gone, the destination is unknown.
          - text: The switch learns the laptop on port 2
            why: The flooded frame reaches the laptop, and its answer shows where it is.
          - text: Frames for the laptop go to port 2 alone
            why: The new entry makes flooding unnecessary.
        steps:
          - title: Ask what could tell the switch about the move
            text: |
              Only a frame from the laptop could. It is silent, so its traffic goes to the old port and is lost.
          - title: Find what breaks the deadlock
            text: |
              An entry expires when its host has not been heard for a while. The next frame is then flooded.
          - title: Let the laptop answer
            text: |
              Its reply has its address as the source, so the switch learns port 2 and forwards there from then on.
        takeaway: Entries age out so that a switch can recover when a silent host moves.
  - id: life-on-a-lan
    title: Life on a LAN
    cards:
      - title: How far a broadcast goes
        text: |
          A **broadcast domain** is the set of interfaces that one broadcast frame reaches. Switches pass broadcasts on, and routers do not. Even a bare Ethernet cable between two routers is a domain.

          **VLANs** divide switches into separate domains. A **trunk** link tags each frame with its VLAN, so one VLAN can span several switches, if the trunk is set to carry it. Two switches that share three VLANs over a trunk make three domains. Traffic between VLANs must go through a router, even within one switch.
      - title: From no address to a first packet
        text: |
          A new host broadcasts a **DHCP** discover, gets an offer, requests it and receives an ACK. It now has an address, a prefix, a default **gateway** and a **DNS** server, which turns names into IP addresses.

          To send a packet, it needs the next hop's MAC address. The next hop is the destination itself if that is inside the host's own prefix, and the gateway otherwise. The host broadcasts an **ARP** request for the next hop's IP address, and caches the reply. ARP never crosses a router.
    problems:
      - id: first-page-after-joining
        title: From plugging in to connecting
        skill: 6
        prompt: |
          A laptop with no address and empty caches joins a LAN, and opens a website by name over TCP. Both the DNS server and the website are on other networks. Order these messages from the laptop.
        order:
          - text: DHCP discover
            why: It can be broadcast with no address and no knowledge of the network.
          - text: DHCP request
            why: It accepts an offer that the discover brought in.
          - text: ARP request for the gateway
            why: DHCP gave the gateway's IP address, but a frame needs its MAC address.
          - text: DNS query
            why: The DNS server is remote, so this goes in a frame to the gateway.
          - text: TCP SYN
            why: It needs the website's IP address from the DNS reply.
        steps:
          - title: Work back from the connection
            text: |
              The SYN needs the website's address, so the DNS query comes before it.
          - title: Ask what the query needs in order to leave
            text: |
              It must be framed for the gateway, whose MAC address comes from ARP.
          - title: Ask how the laptop knows of the gateway
            text: |
              DHCP supplies that, through a discover and then a request for the offered lease.
        takeaway: DHCP gives a host its settings, ARP finds the next hop, and DNS finds the far end.
      - id: count-the-domains
        title: Counting broadcast domains
        skill: 5
        variants:
          - {a: [10, 20], b: [10, 20, 30], n: 3}
          - {a: [10, 20, 30], b: [20, 30, 40], n: 4}
          - {a: [10, 20], b: [10, 20], n: 2}
        prompt: |
          R1 and R2 are routers, and every link is Ethernet. Switch S1 has hosts in VLANs @{a}, and S2 has hosts in VLANs @{b}. Both trunks carry all of these VLANs and no others. Switch S3 has hosts and is not divided. How many broadcast domains are there?
        figures:
          - alt: Trunks join S2 to S1 and S1 to R1. Plain links join R1 to R2 and R2 to S3.
            graph: |
              graph {
                layout=neato
                S2 [shape=box, pos="0,0!"]; S1 [shape=box, pos="1.4,0!"]; R1 [pos="1.4,1!"]; R2 [pos="2.7,1!"]; S3 [shape=box, pos="2.7,0!"]
                S2 -- S1 [label="trunk", color=orange]; S1 -- R1 [label="trunk", color=orange]; R1 -- R2; R2 -- S3
              }
        number:
          answer: n + 2
          slips:
            - value: n + 1
              why: That misses the link between the routers, which is a domain of its own.
            - value: count(a) + count(b) + 2
              why: That counts a VLAN once on each switch, but the trunk joins its two parts.
        run:
          python: |
            print(len(set(@{a}) | set(@{b}) | {"R1-R2", "R2-S3"}))
        steps:
          - title: Cut the network at the routers
            text: |
              Broadcasts stop there. That leaves three parts, which are S1 with S2, the link from R1 to R2, and S3.
          - title: Divide the part that has VLANs
            text: |
              The trunks make each VLAN one domain across both switches, and there are @{n} different VLANs.
          - title: Add the undivided parts
            text: |
              The router link and S3 are one domain each, for $@{n} + 1 + 1 = @{n + 2}$.
        takeaway: Cut at every router, and then count each connected VLAN once.
      - id: whom-to-arp-for
        title: The target of an ARP request
        skill: 6
        kind: chain
        variants:
          - {n: 24, key: gate, top: 4}
          - {n: 22, key: dest, top: 7}
          - {n: 23, key: gate, top: 5}
        prompt: |
          DHCP gives a host `10.0.4.20/@{n}`, the gateway `10.0.4.1` and the DNS server `10.0.4.2`. Its ARP cache is empty. To send a packet to `10.0.6.30`, which address does it ask about by ARP?
        choice:
          pick: key
          options:
            - id: gate
              text: '`10.0.4.1`'
              why: The third octets differ, but this prefix is short enough to cover both, so no router is needed.
            - id: dest
              text: '`10.0.6.30`'
              why: That address is outside the host's subnet, where an ARP broadcast cannot reach.
            - id: dns
              text: '`10.0.4.2`'
              why: The host already has the destination's IP address, and DNS does not supply MAC addresses.
            - id: all
              text: '`10.0.@{top}.255`'
              why: The request travels in a broadcast frame, but it asks about one next hop.
        run:
          python: |
            import ipaddress as ip
            print("dest" if ip.ip_address("10.0.6.30") in ip.ip_interface("10.0.4.20/@{n}").network else "gate")
        steps:
          - title: Find the host's own subnet
            text: |
              The `/@{n}` runs from `10.0.4.0` to `10.0.@{top}.255`.
          - title: Choose the next hop
            text: |
              The destination is @{key == "dest" ? "inside that range, so the frame can go straight to it" : "outside that range, so the frame must go to the gateway"}.
          - title: Ask for that hop's MAC address
            text: |
              The request names `@{key == "dest" ? "10.0.6.30" : "10.0.4.1"}`. The packet inside the later frame is addressed to `10.0.6.30` in any case.
        takeaway: A host uses ARP for its next hop, and its prefix decides what that is.
      - id: count-arp-requests
        title: ARP requests in a busy minute
        skill: 6
        kind: chain
        variants:
          - {w: 5, p: 2}
          - {w: 8, p: 3}
          - {w: 3, p: 4}
        prompt: |
          A host has its DHCP lease and an empty ARP cache. It looks up @{w} websites at a DNS server on its **own** subnet, which is not the gateway. It then contacts all @{w}, each on a different remote network, and also @{p} printers on its own subnet. It learns only from replies to its own ARP requests, and nothing expires or is lost. How many does it send?
        number:
          answer: p + 2
          slips:
            - value: w + p + 1
              why: That asks about each website, but all remote traffic has the same next hop.
            - value: p + 1
              why: That leaves out the DNS server or the gateway, each of which is a next hop of its own.
        run:
          python: |
            to = [("dns", True)] * @{w} + [(k, False) for k in range(@{w})] + [(k, True) for k in range(@{p})]
            print(len({name if local else "gateway" for name, local in to}))
        steps:
          - title: Find the next hops for local traffic
            text: |
              The DNS server and each printer are reached directly, which needs $1 + @{p} = @{p + 1}$ MAC addresses.
          - title: Find the next hops for remote traffic
            text: |
              Frames for all @{w} websites go to the gateway, which adds just one.
          - title: Ask once for each
            text: |
              Later packets use the cache, so there are $@{p + 1} + 1 = @{p + 2}$ requests.
        takeaway: One ARP entry for the gateway serves every remote destination.
      - id: detour-between-vlans
        title: A packet between VLANs
        skill: 5
        kind: chain
        variants:
          - {s: A, d: B, up: 3, down: 3, flat: 2}
          - {s: A, d: D, up: 3, down: 2, flat: 3}
          - {s: C, d: D, up: 2, down: 2, flat: 2}
        prompt: |
          Hosts A and C are in VLAN 10, and B and D are in VLAN 20. The links from S2 to S1 and from S1 to R are trunks for both. Only R can route, and all tables and caches are filled. How many times is one packet from **@{s} to @{d}** transmitted on a link?
        figures:
          - alt: A and B are on switch S2. C and D are on switch S1. S2 is linked to S1, and S1 to router R.
            graph: |
              graph {
                layout=neato
                S2 [shape=box, pos="0.4,0.9!"]; S1 [shape=box, pos="1.9,0.9!"]; R [pos="3.1,0.9!"]
                A [pos="0,0!"]; B [pos="0.8,0!"]; C [pos="1.5,0!"]; D [pos="2.3,0!"]
                S2 -- S1 [color=orange]; S1 -- R [color=orange]; A -- S2; B -- S2; C -- S1; D -- S1
              }
        number:
          answer: up + down
          slips:
            - value: flat
              why: That is the direct path, but a switch does not pass frames from one VLAN to another.
            - value: up + down - 1
              why: That counts the router's link once, but the packet crosses it in each direction.
        run:
          python: |
            parent = dict(A="S2", B="S2", C="S1", D="S1", S2="S1", S1="R")
            def depth(n):
                return 0 if n == "R" else 1 + depth(parent[n])
            print(depth("@{s}") + depth("@{d}"))
        steps:
          - title: Decide whether a switch can deliver it
            text: |
              The hosts are in different broadcast domains, so @{s} must send the packet to its gateway, R.
          - title: Follow it through the sender's VLAN
            text: |
              It passes @{up == 3 ? "S2 and S1" : "S1"} on the way to R, which takes @{up} links.
          - title: Follow it through the receiver's VLAN
            text: |
              R sends it back down the same trunk in VLAN 20, and it reaches @{d} in @{down} links. That makes $@{up} + @{down} = @{up + down}$.
        takeaway: Traffic between VLANs goes to a router and back, however close the two hosts are.
