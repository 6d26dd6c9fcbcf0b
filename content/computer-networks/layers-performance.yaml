skills:
  - Place protocols and devices in their layers
  - Count the overhead that headers add to a message
  - Compare circuit switching with packet switching
  - Find the transmission and propagation delays of a link
  - Add up delays across store-and-forward routers
  - Find a path's bottleneck and the time to move a file
lessons:
  - id: layers-and-headers
    title: Layers and Headers
    cards:
      - title: Five layers, five jobs
        text: |
          Each layer uses the service of the one below it.

          | Layer | Moves | Example |
          |---|---|---|
          | Application | Messages between programs | HTTP |
          | Transport | Segments between ports | TCP, UDP |
          | Network | Packets between hosts | IP |
          | Link | Frames within one network | Ethernet |
          | Physical | Bits as signals | Fiber |

          A **switch** reads a frame's MAC addresses and passes the frame on unchanged. A **router** removes the frame, reads the packet's IP address, lowers its time to live (TTL) by one, and builds a new frame from its own MAC address to the next hop's.
      - title: Each layer wraps the one above
        text: |
          In **encapsulation**, a layer treats everything handed down to it as payload and adds its own header. Every packet needs a full set of headers.

          A link's **maximum transmission unit** (MTU) limits the IP packet. It includes the IP and transport headers, but not the link's own. With an MTU of 1000 bytes and 40 bytes of TCP and IP headers, a packet holds 960 bytes of data. If framing adds 18 bytes, the **efficiency** is
          $$\frac{960}{1018} \approx 94.3\%$$
        figures:
          - alt: A frame holds a link header, an IP header, a TCP header and data. The MTU spans all but the link header.
            diagram: |
              rect 0,0 2,1.2 "Link" fill gray
              rect 2,0 3.8,1.2 "IP" fill orange
              rect 3.8,0 5.6,1.2 "TCP" fill green
              rect 5.6,0 10,1.2 "Data" fill blue
              dim 2,0 10,0 "Up to the MTU" below
    problems:
      - id: four-faults
        title: Four faults to track down
        skill: 1
        prompt: |
          A technician logs four events. Match each to the layer at which it happens.
        match:
          - left: Light in a fiber is too dim to detect
            right: Physical
            why: No bits can be recovered from the signal, so there is no frame to read.
          - left: A switch has not learned a MAC address
            right: Link
            why: MAC addresses steer frames within one local network.
          - left: No route matches an IP address
            right: Network
            why: Finding a way to a host on another network is the job of IP.
          - left: Nothing is listening on port 8080
            right: Transport
            why: The packet reached the host, and ports choose among its sockets.
        steps:
          - title: Look for the kind of address in each event
            text: |
              The dim light involves no address, only a signal. Each of the others names a field from one header.
          - title: Separate the two that find a machine
            text: |
              A MAC address finds an interface on this link. An IP address finds a host across many networks.
          - title: Place the one that finds a program
            text: |
              A port leads to an application, but it is carried in the TCP or UDP header and checked by the transport layer.
        takeaway: MAC addresses belong to the link layer, IP addresses to the network layer, and ports to the transport layer.
      - id: sources-along-a-path
        title: Addresses along a path
        skill: 1
        kind: chain
        variants:
          - {n: 4, last: R, key: ra}
          - {n: 2, last: A, key: aa}
        prompt: |
          Host A sends a packet to host B. S1 and S2 are Ethernet switches, and R is a router that does no address translation. Whose **source** addresses does the frame carry on link @{n}?
        figures:
          - alt: A chain runs A, S1, R, S2, B. Its links are numbered 1 to 4, starting from A.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; S1 [shape=box, pos="0.8,0!"]; R [pos="1.6,0!"]; S2 [shape=box, pos="2.4,0!"]; B [pos="3.2,0!"]
                A -- S1 [label=1]; S1 -- R [label=2]; R -- S2 [label=3]; S2 -- B [label=4]
              }
        choice:
          pick: key
          options:
            - id: aa
              text: MAC of A, IP of A
              why: The frame that A built ended at the router, which made a new one for the next network.
            - id: ra
              text: MAC of R, IP of A
              why: On this link the router's MAC address is the destination, since the frame has yet to reach it.
            - id: rr
              text: MAC of R, IP of R
              why: A router that only forwards a packet leaves its source IP address alone.
            - id: sa
              text: MAC of a switch, IP of A
              why: A switch relays a frame without putting its own address in it.
        steps:
          - title: Ask which devices build a new frame
            text: |
              The sending host and each router do. A switch works within the link layer and relays the frame that it gets.
          - title: Find who built this one
            text: |
              Going back from link @{n} and skipping the switch, we reach @{last}. The source MAC address is that of @{last}.
          - title: Look inside the frame
            text: |
              The IP header names the two ends of the whole trip, so its source is A on every link.
        takeaway: MAC addresses change at each router, while IP addresses name the two ends.
      - id: small-message-efficiency
        title: The cost of a short message
        skill: 2
        variants:
          - {m: 34}
          - {m: 114}
          - {m: 79}
        prompt: |
          A sensor sends a reading of @{m} bytes. UDP adds 8 bytes, IP adds 20, and Ethernet adds 18. What percent of the frame is **overhead**?
        number:
          answer: 4600 / (m + 46)
          decimals: 1
          unit: '%'
          slips:
            - value: 4600 / m
              why: That compares the headers with the reading, and not with the whole frame.
            - value: 100 * m / (m + 46)
              why: That is the efficiency, the share of the frame that is data.
        verify: near((1 - answer / 100) * (m + 8 + 20 + 18), m)
        steps:
          - title: Collect what the layers add
            text: |
              Each header stays on as the next is added, for $8 + 20 + 18 = 46$ bytes.
          - title: Find the size of the frame
            text: |
              The link carries the reading as well, so it sends $@{m} + 46 = @{m + 46}$ bytes.
          - title: Take the headers' share
            text: |
              Overhead is measured against everything that is sent.
              $$\frac{46}{@{m + 46}} \approx @{fix(4600 / (m + 46), 1)}\%$$
        takeaway: Headers have a fixed size, so they weigh most on short messages.
      - id: bytes-for-a-file
        title: A file cut into frames
        skill: 2
        kind: chain
        variants:
          - {F: 9000}
          - {F: 14800}
          - {F: 4400}
        let:
          n: ceil(F / 1460)
        prompt: |
          A file of @{F} bytes is sent in as few packets as possible over a link with an MTU of 1500 bytes. TCP and IP each add 20 bytes to a packet, and Ethernet adds 18 outside the MTU. How many bytes are in all of the data frames together?
        number:
          answer: F + 58 * n
          unit: bytes
          slips:
            - value: F + 58
              why: That adds the headers once, but each packet needs its own.
            - value: F + 58 * ceil(F / 1500)
              why: That fills the whole MTU with data, leaving no room for the TCP and IP headers.
            - value: 1518 * n
              why: That makes the last frame full, but it carries only what is left of the file.
        run:
          python: |
            print(sum(18 + min(1500, 40 + @{F} - s) for s in range(0, @{F}, 1460)))
        steps:
          - title: Find the room for data in one packet
            text: |
              The TCP and IP headers count against the MTU, which leaves $1500 - 40 = 1460$ bytes.
          - title: Count the packets
            text: |
              After @{n - 1} full ones, @{F - 1460 * (n - 1)} bytes remain and need one more. That makes @{n}.
          - title: Give each packet its headers
            text: |
              Every frame adds $20 + 20 + 18 = 58$ bytes to its share of the file.
              $$@{F} + @{n} \times 58 = @{F + 58 * n}$$
        takeaway: Take the transport and IP headers out of the MTU before counting packets.
      - id: voice-on-the-wire
        title: A voice call on a narrow link
        skill: 2
        kind: chain
        variants:
          - {c: 64, R: 80}
          - {c: 32, R: 56}
          - {c: 8, R: 20}
        prompt: |
          A phone makes @{c} kb/s of audio and sends it in packets at equal intervals. Each packet has 60 bytes of headers. What is the **shortest** interval that keeps the whole stream within @{R} kb/s? One kb is 1000 bits.
        number:
          answer: 480 / (R - c)
          unit: ms
          slips:
            - value: 60 / (R - c)
              why: That divides bytes by a rate in bits. The headers are 480 bits long.
            - value: 480 / R
              why: That gives the whole link to the headers, but the audio needs @{c} kb/s of it.
        verify: near((c * answer / 8 + 60) * 8 / answer, R)
        steps:
          - title: Find the rate that is left for headers
            text: |
              The audio takes the same rate however it is cut up, which leaves $@{R} - @{c} = @{R - c}$ kb/s. That is @{R - c} bits in each millisecond.
          - title: Find how often that pays for a set of headers
            text: |
              One set is $60 \times 8 = 480$ bits.
              $$\frac{480}{@{R - c}} = @{480 / (R - c)}\ \text{ms}$$
          - title: Check with a whole packet
            text: |
              It has @{c * 480 / (R - c)} bits of audio. In kb/s, the stream takes
              $$\frac{@{c * 480 / (R - c)} + 480}{@{480 / (R - c)}} = @{R}$$
        takeaway: Sending packets more often cuts the wait to fill them, but spends more of the link on headers.
  - id: sharing-one-link
    title: One Link, Many Users
    cards:
      - title: Pushing bits out, and carrying them across
        text: |
          **Transmission delay** is the time to push $L$ bits onto a link of rate $R$. **Propagation delay** is the time for one bit to cover the distance $d$ at the signal speed $s$. The last bit arrives after
          $$\frac{L}{R} + \frac{d}{s}$$
          Rates are decimal, so 1 Mb/s is 1000 bits per millisecond. In fiber, a signal covers about 200 km per millisecond. A packet of 500 bytes, or 4000 bits, takes 2 ms to send at 2 Mb/s and 3 ms more to cross 600 km.
      - title: Reserve it or share it
        text: |
          **Circuit switching** sets up a fixed share of a link for each user, busy or idle. A link of 600 kb/s holds three circuits of 200 kb/s.

          **Packet switching** admits more users, betting that few are active at once. If each of $n$ users is active independently with probability $p$, exactly $k$ are active with probability
          $$\binom{n}{k}p^k(1 - p)^{n - k}$$
          Four such users, each active half of the time, overload that link only when all are active, with probability $0.5^4 = 0.0625$. Packets then wait in a queue.
    problems:
      - id: last-bit-arrives
        title: One packet over one link
        skill: 4
        variants:
          - {L: 1500, R: 4, d: 1000}
          - {L: 1250, R: 20, d: 2400}
          - {L: 1000, R: 2, d: 300}
        let:
          t: 8 * L / (1000 * R)
        prompt: |
          A host starts to send a packet of @{L} bytes on a @{R} Mb/s link that is @{d} km long. Signals travel at $2 \times 10^8$ m/s. After how many milliseconds has the whole packet arrived?
        number:
          answer: t + d / 200
          unit: ms
          slips:
            - value: t / 8 + d / 200
              why: That treats the packet's bytes as bits.
            - value: t
              why: That is when the last bit leaves the sender. It still has to cross the link.
            - value: d / 200
              why: That is when the first bit arrives, with the rest of the packet behind it.
        verify: near((answer / 1000 - d * 1000 / 2e8) * R * 1e6 / 8, L)
        steps:
          - title: Find when the last bit leaves
            text: |
              The link takes @{1000 * R} bits in each millisecond.
              $$\frac{8 \times @{L}}{@{1000 * R}} = @{t}\ \text{ms}$$
          - title: Find how long that bit travels
            text: |
              The signal covers 200 km in a millisecond, so it needs $@{d}/200 = @{d / 200}$ ms.
          - title: Put the two end to end
            text: |
              The last bit waits its turn and then travels, arriving at $@{t} + @{d / 200} = @{t + d / 200}$ ms.
        takeaway: Transmission delay depends on size and rate, and propagation delay on distance and signal speed.
      - id: file-over-a-circuit
        title: A file on a reserved circuit
        skill: 3
        variants:
          - {R: 12, n: 24, F: 3, s: 0.5}
          - {R: 8, n: 32, F: 2, s: 0.4}
          - {R: 40, n: 20, F: 9, s: 0.3}
        prompt: |
          A link of @{R} Mb/s is divided into @{n} equal circuits by fixed time slots. A host spends @{s} s setting up one circuit, and then sends @{F} Mb. **All of the other circuits are idle.** Ignoring propagation, how long does this take in all?
        number:
          answer: s + F * n / R
          unit: s
          slips:
            - value: s + F / R
              why: That lets the host use the idle slots, which packet switching allows but a circuit does not.
            - value: F * n / R
              why: That leaves out the setup, during which no data can be sent.
        verify: near((answer - s) * R, F * n)
        steps:
          - title: Find the rate that the host may use
            text: |
              It owns one slot in @{n}, and the empty slots go to waste. It gets $@{R}/@{n} = @{R / n}$ Mb/s.
          - title: Send the file at that rate
            text: |
              The setup must finish before the data starts.
              $$@{s} + \frac{@{F}}{@{R / n}} = @{s + F * n / R}\ \text{s}$$
          - title: Compare with packet switching
            text: |
              A lone sender of packets would get the whole link with no setup, and finish in $@{F}/@{R} = @{F / R}$ s.
        takeaway: A circuit guarantees its rate, but cannot borrow the capacity that others leave idle.
      - id: chance-of-overload
        title: How often demand is too high
        skill: 3
        kind: chain
        variants:
          - {R: 6, r: 2, n: 5, p: 0.3}
          - {R: 10, r: 5, n: 4, p: 0.2}
          - {R: 12, r: 3, n: 6, p: 0.4}
        let:
          a: n * p^(n - 1) * (1 - p)
        prompt: |
          A packet-switched link of @{R} Mb/s serves @{n} users. Each is active independently with probability @{p}, and then sends at @{r} Mb/s. For what percent of the time does their demand **exceed** the link's rate?
        number:
          answer: 100 * (a + p^n)
          decimals: 2
          unit: '%'
          slips:
            - value: 100 * (1 - binomialCdf(n - 3, n, p))
              why: That includes exactly @{n - 2} active users, who just fit on the link.
            - value: 100 * a
              why: That leaves out the times when all @{n} users are active.
            - value: 100 * p^(n - 1)
              why: That is the chance that one particular group of @{n - 1} is active, but any such group overloads the link.
        verify: near(1 - answer / 100, binomialCdf(R / r, n, p))
        steps:
          - title: Find how many active users fit
            text: |
              The link holds $@{R}/@{r} = @{R / r}$, which is all that circuit switching could admit. Overload needs @{n - 1} or @{n}.
          - title: Find the chance that just one user is idle
            text: |
              Any of the @{n} could be the idle one.
              $$@{n}(@{p})^@{n - 1}(@{1 - p}) = @{a}$$
          - title: Add the chance that nobody is idle
            text: |
              The two cases cannot happen together.
              $$@{a} + @{p}^@{n} \approx @{fix(100 * (a + p^n), 2)}\%$$
        takeaway: Packet switching admits extra users at the price of an occasional queue.
      - id: most-users-admitted
        title: Admitting users under a promise
        skill: 3
        kind: chain
        variants:
          - {p: 0.1, q: 2, n: 6}
          - {p: 0.05, q: 1, n: 9}
          - {p: 0.2, q: 5, n: 4}
        let:
          a: 100 * (1 - binomialCdf(2, n, p))
          b: 100 * (1 - binomialCdf(2, n + 1, p))
        prompt: |
          A link has room for 2 circuits. With packet switching, each user would need one circuit's rate while active, and be active independently with probability @{p}. Demand may exceed the link's rate at most @{q}% of the time. What is the largest number of users that can be admitted?
        number:
          answer: n
          slips:
            - value: 2 / p
              why: That makes the average demand equal to the link's rate, so it would be exceeded about a third of the time.
            - value: n + 1
              why: That many users overload the link @{fix(b, 2)}% of the time, just past the limit.
        verify: binomialCdf(2, answer, p) >= 1 - q / 100 and binomialCdf(2, answer + 1, p) < 1 - q / 100
        steps:
          - title: List the cases that the link can carry
            text: |
              It copes with 0, 1 or 2 active users. Among $n$ users, their probabilities are
              $$\begin{aligned} P_0 &= @{1 - p}^n \\ P_1 &= n(@{p})(@{1 - p})^{n-1} \\ P_2 &= \tbinom{n}{2}(@{p})^2(@{1 - p})^{n-2} \end{aligned}$$
          - title: Try larger and larger groups
            text: |
              Overload has probability $1 - P_0 - P_1 - P_2$.

              | Users | Overload |
              |---|---|
              | @{n - 1} | @{fix(100 * (1 - binomialCdf(2, n - 1, p)), 2)}% |
              | @{n} | @{fix(a, 2)}% |
              | @{n + 1} | @{fix(b, 2)}% |
          - title: Stop before the promise is broken
            text: |
              The last group within @{q}% has @{n} users, against only 2 with circuits.
        takeaway: Size a shared link from the chance of a peak, and not from the average demand.
      - id: length-from-delays
        title: Measuring a link with packets
        skill: 4
        kind: chain
        variants:
          - {a: 6, b: 10}
          - {a: 8, b: 10}
          - {a: 6, b: 12}
        let:
          t: a - (b - a) / 2
        prompt: |
          The graph shows how long packets of two sizes take to arrive in full over one idle link. Signals travel 200 km per millisecond, and there is no processing delay. How long is the link?
        figures:
          - alt: A packet of 500 bytes takes @{a} ms, and one of 1500 bytes takes @{b} ms.
            plot: |
              x 0..2000 "Packet size (bytes)" step=500
              y 0..14 "One-way delay (ms)" step=2
              point 500,@{a} blue
              point 1500,@{b} blue
        number:
          answer: 200 * t
          unit: km
          slips:
            - value: 200 * a
              why: That treats all of the small packet's delay as propagation, but part of it is transmission.
            - value: 100 * t
              why: That halves the time as if it were a round trip. These delays are one way.
        verify: near((b - answer / 200) / 1500, (a - answer / 200) / 500)
        steps:
          - title: Isolate the delay that depends on size
            text: |
              Both packets propagate for the same time. So the extra 1000 bytes take $@{b} - @{a} = @{b - a}$ ms to transmit.
          - title: Remove it from one measurement
            text: |
              Sending 500 bytes takes half of that, which leaves $@{a} - @{(b - a) / 2} = @{t}$ ms of propagation.
          - title: Turn that time into a distance
            text: |
              In this time, a signal covers $200 \times @{t} = @{200 * t}$ km.
        takeaway: On a graph of delay against packet size, the intercept is the propagation delay.
  - id: across-a-path
    title: Across a Path
    cards:
      - title: Store, wait and forward
        text: |
          A **store-and-forward** router receives a whole packet before it sends any of it, so a packet pays a transmission delay on **every** link. It also has a **queuing delay** while the bits ahead of it are sent.

          Different links can carry different packets at once. Suppose that a packet takes 2 ms to send on each of two links. The first arrives at 4 ms, the second at 6 ms and the third at 8 ms. If packets reach a router faster than they leave, its queue grows.
      - title: The slowest link sets the pace
        text: |
          The **throughput** of a long transfer is the lowest rate available to it along its path, the **bottleneck**. This path delivers 4 Mb/s, so a file of 10 MB, or 80 Mb, takes about 20 s.

          When flows share a link fairly, they get equal parts of it. A flow that is held below its part somewhere else keeps that lower rate, and the others divide what it leaves.
        figures:
          - alt: Host A reaches router R at 20 Mb/s, and R reaches host B at 4 Mb/s.
            graph: |
              digraph {
                rankdir=LR
                A -> R [label="20 Mb/s"]; R -> B [label="4 Mb/s", color=orange]
              }
    problems:
      - id: download-time
        title: A download over three links
        skill: 6
        variants:
          - {a: 100, b: 20, c: 50, F: 75}
          - {a: 40, b: 200, c: 25, F: 150}
          - {a: 16, b: 80, c: 50, F: 120}
        let:
          R: min(a, b, c)
        prompt: |
          Server S sends a file of @{F} MB to client C. The links' rates are in Mb/s, and carry no other traffic. Ignoring headers and the delay of the first packet, how long does the transfer take? Take 1 MB as 8 Mb.
        figures:
          - alt: The three links from S to C have rates of @{a}, @{b} and @{c} Mb/s.
            graph: |
              digraph {
                rankdir=LR
                S -> R1 [label=@{a}]; R1 -> R2 [label=@{b}]; R2 -> C [label=@{c}]
              }
        choice:
          show: '@{fix(it, 1)} s'
          right: {value: 8 * F / R}
          wrong:
            - value: F / R
              why: That divides megabytes by megabits per second.
            - value: 8 * F * (1 / a + 1 / b + 1 / c)
              why: That makes each router wait for the whole file, but it waits only for one packet at a time.
            - value: 24 * F / (a + b + c)
              why: That uses the average rate, but a fast link cannot make up for a slow one.
        verify: near(answer, max(8 * F ./ [a, b, c]))
        steps:
          - title: Find the link that limits the flow
            text: |
              All three links work at once, and every bit must cross the slowest, at @{R} Mb/s.
          - title: Put the file in bits
            text: |
              The rates count bits, and the file has $8 \times @{F} = @{8 * F}$ Mb.
          - title: Pass it through the bottleneck
            text: |
              The faster links easily keep up, so the transfer takes $@{8 * F}/@{R} = @{8 * F / R}$ s.
        takeaway: A long transfer runs at the rate of the slowest link on its path.
      - id: delay-with-a-queue
        title: A packet that meets a queue
        skill: 5
        variants:
          - {a: 8, b: 2, p: 3, q: 5, n: 3}
          - {a: 4, b: 8, p: 6, q: 2, n: 5}
          - {a: 16, b: 4, p: 1, q: 9, n: 4}
        prompt: |
          A sends one packet of 8000 bits to B through store-and-forward router R. Each link shows its rate and propagation delay. When the packet has fully arrived at R, @{n} packets of the same size are ahead of it, and the first is just starting to leave. What is its total delay from A to B? Ignore processing.
        figures:
          - alt: The link from A to R has @{a} Mb/s and @{p} ms. The link from R to B has @{b} Mb/s and @{q} ms.
            graph: |
              digraph {
                rankdir=LR
                A -> R [label="@{a} Mb/s\n@{p} ms"]; R -> B [label="@{b} Mb/s\n@{q} ms"]
              }
        number:
          answer: 8 / a + p + (n + 1) * 8 / b + q
          unit: ms
          slips:
            - value: 8 / a + p + n * 8 / b + q
              why: That sends the @{n} packets in the queue, but not the packet itself on the second link.
            - value: 8 / a + p + (n + 1) * (8 / b + q)
              why: That waits for each queued packet to reach B. The router is free as soon as a packet's last bit leaves.
        verify: near(answer - q, iterate(f(t) = t + 8000 / (b * 1000), 8000 / (a * 1000) + p, n + 1))
        steps:
          - title: Get the whole packet to the router
            text: |
              It is transmitted and then propagates.
              $$\frac{8000}{@{1000 * a}} + @{p} = @{8 / a + p}\ \text{ms}$$
          - title: Clear the packets ahead of it
            text: |
              Each holds the outgoing link for @{8 / b} ms, so it waits $@{n} \times @{8 / b} = @{n * 8 / b}$ ms.
          - title: Send it over the second link
            text: |
              That takes $@{8 / b} + @{q} = @{8 / b + q}$ ms more. In all,
              $$@{8 / a + p} + @{n * 8 / b} + @{8 / b + q} = @{8 / a + p + (n + 1) * 8 / b + q}\ \text{ms}$$
        takeaway: A packet in a queue waits for the transmission of those ahead, but not for their propagation.
      - id: packets-in-a-pipeline
        title: A train of packets
        skill: 5
        kind: chain
        variants:
          - {n: 10, r: 2, R: 4}
          - {n: 20, r: 3, R: 6}
          - {n: 8, r: 4, R: 3}
        let:
          t: 12 / R
        prompt: |
          A host sends @{n} packets of 1500 bytes back to back, along a path with @{r} store-and-forward **routers**. Every link runs at @{R} Mb/s. With no propagation delay, processing or other traffic, when has the last packet fully arrived?
        number:
          answer: (n + r) * t
          unit: ms
          slips:
            - value: n * (r + 1) * t
              why: That lets each packet finish its trip before the next starts, but the links work at the same time.
            - value: (n + r - 1) * t
              why: That counts @{r} links, but a path with @{r} routers has @{r + 1}.
        run:
          python: |
            free = [0] * (@{r} + 1)
            for _ in range(@{n}):
                t = 0
                for k in range(len(free)):
                    t = free[k] = max(t, free[k]) + 12000 // (@{R} * 1000)
            print(t)
        steps:
          - title: Time one packet on one link
            text: |
              It has 12,000 bits.
              $$\frac{12{,}000}{@{1000 * R}} = @{t}\ \text{ms}$$
          - title: Follow the first packet to the end
            text: |
              The host and each router transmit it in turn, so it arrives after $@{r + 1} \times @{t} = @{(r + 1) * t}$ ms.
          - title: Let the others follow
            text: |
              Each of the other @{n - 1} is one link behind the one before it.
              $$@{(r + 1) * t} + @{n - 1} \times @{t} = @{(n + r) * t}\ \text{ms}$$
        takeaway: Once the first packet is through a path of equal links, another arrives every transmission time.
      - id: fair-share-of-a-core
        title: Three downloads on one link
        skill: 6
        kind: chain
        variants:
          - {R: 90, a: 10, b: 50, c: 100}
          - {R: 120, a: 20, b: 45, c: 80}
          - {R: 60, a: 6, b: 22, c: 50}
        let:
          h: (R - a) / 2
          z: R - a - min(b, h)
        prompt: |
          Hosts A, B and C each download a large file from S. The rates are in Mb/s. The shared link is divided equally, except that capacity that one flow cannot use is divided equally among those that can. What throughput does **C** get?
        figures:
          - alt: S reaches router R at @{R} Mb/s. R reaches A at @{a}, B at @{b} and C at @{c} Mb/s.
            graph: |
              digraph {
                layout=neato
                S [pos="0,0!"]; R [pos="1.3,0!"]; A [pos="1.9,1!"]; B [pos="2.8,0!"]; C [pos="1.9,-1!"]
                S -> R [label=@{R}]; R -> A [label=@{a}]; R -> B [label=@{b}]; R -> C [label=@{c}]
              }
        number:
          answer: z
          unit: Mb/s
          slips:
            - value: R / 3
              why: That reserves a full third for A, whose own link cannot carry so much.
            - value: c
              why: That is the rate of C's own link, but C gets less than that from the shared one.
        verify: near(min(a, answer) + min(b, answer) + min(c, answer), R)
        steps:
          - title: Try equal shares
            text: |
              A third of the shared link is @{R / 3} Mb/s, but A can take only @{a}.
          - title: Divide what is left
            text: |
              B and C are each offered
              $$\frac{@{R} - @{a}}{2} = @{h}\ \text{Mb/s}$$
              @{b < h ? "That is more than the link to B can carry, so B is capped too" : "Both of their own links can carry that much"}.
          - title: Give C the remainder
            text: |
              C gets $@{R} - @{a} - @{min(b, h)} = @{z}$ Mb/s, which fits its own link.
        takeaway: Settle the flows that are limited elsewhere, and then share the rest of the link.
      - id: tail-of-a-burst
        title: The wait at the end of a burst
        skill: 5
        kind: chain
        variants:
          - {n: 11, a: 10, b: 2}
          - {n: 21, a: 20, b: 5}
          - {n: 9, a: 5, b: 1}
        let:
          u: 10 / a
          v: 10 / b
        prompt: |
          A burst of @{n} packets, each of 10,000 bits, arrives back to back at @{a} Mb/s at an idle store-and-forward router. They leave in order at @{b} Mb/s, and none is dropped. How long does the **last** packet wait between fully arriving and starting to leave?
        number:
          answer: (n - 1) * (v - u)
          unit: ms
          slips:
            - value: (n - 1) * v
              why: That has all of the packets arriving at one instant. The router is already sending while the burst comes in.
            - value: n * (v - u)
              why: That gives the first packet a wait too, but it finds the router idle.
        run:
          python: |
            free = 0
            for k in range(1, @{n} + 1):
                here = k * 10 / @{a}
                start = max(here, free)
                free = start + 10 / @{b}
            print(round(start - here))
        steps:
          - title: Compare the pace of arrivals and departures
            text: |
              A packet of 10,000 bits comes in every @{u} ms, but takes @{v} ms to send on the slower link.
          - title: Find how the wait grows
            text: |
              The first packet does not wait. Each later one waits $@{v} - @{u} = @{v - u}$ ms longer than the one before.
          - title: Go on to the last packet
            text: |
              It has @{n - 1} packets before it, so it waits $@{n - 1} \times @{v - u} = @{(n - 1) * (v - u)}$ ms.
        takeaway: A queue builds wherever a fast link feeds a burst into a slow one.
