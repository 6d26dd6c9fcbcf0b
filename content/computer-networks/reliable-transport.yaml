skills:
  - Find the socket that receives a segment
  - Choose UDP, TCP or QUIC for an application
  - Compute and test an Internet checksum
  - Find a link's utilization under stop-and-wait
  - Size a window from the bandwidth-delay product
  - Trace Go-Back-N and selective repeat
lessons:
  - id: sockets-and-services
    title: Sockets and Services
    cards:
      - title: Two fields or four
        text: |
          A host must hand each arriving segment to one **socket**. An ordinary, unconnected **UDP** socket is chosen by the destination address and port alone, so all senders share it.

          A **TCP** connection is chosen by four values, the address and port at **both** ends. A server has one **listening** socket, which takes only requests for new connections (SYN segments), and one more socket for each open connection. Other segments that match no connection are refused with a reset. A reply swaps the source and destination fields.
      - title: Three kinds of service
        text: |
          **UDP** sends separate messages with no setup, and does not repair loss or order. It can also broadcast. It suits data that is useless when late.

          **TCP** gives one reliable, ordered stream of bytes. A lost segment holds back everything after it, which is called **head-of-line blocking**. Its handshake takes one round trip, and encryption with TLS 1.3 takes another.

          **QUIC** runs over UDP and sets up an encrypted connection in one round trip. It carries many reliable streams, each ordered by itself, and can survive a change of IP address.
    problems:
      - id: three-applications
        title: A transport for each job
        skill: 2
        prompt: |
          Match each need to the transport that fits it best.
        match:
          - left: Broadcast one query to a whole LAN
            right: Plain UDP
            why: A connection joins just two ends, so only a datagram can be broadcast.
          - left: Copy a file where UDP is blocked
            right: TCP
            why: The file needs reliability, and QUIC would be blocked along with UDP.
          - left: Keep a download open on a new IP address
            right: QUIC
            why: It knows a connection by an identifier and not by its addresses.
        steps:
          - title: Ask which needs call for a connection
            text: |
              The file and the download must arrive whole. The broadcast has no single partner to connect to.
          - title: Ask what each reliable transport runs on
            text: |
              QUIC travels inside UDP datagrams, so a network that blocks UDP leaves only TCP.
          - title: Ask what identifies each connection
            text: |
              Ordinary TCP is tied to both addresses and breaks if one changes. QUIC can move its connection to the new address.
        takeaway: Choose a transport from the guarantees that the application needs and the path allows.
      - id: which-socket
        title: A segment at a busy server
        skill: 1
        variants:
          - {kind: data segment, ip: 10.0.0.7, port: 5100, key: Q}
          - {kind: SYN, ip: 10.0.0.7, port: 5200, key: L}
          - {kind: data segment, ip: 10.0.0.7, port: 5200, key: none}
        prompt: |
          A server has these TCP sockets on port 443. A **@{kind}** arrives for that port from `@{ip}`, port @{port}. Which socket accepts it?

          | Socket | Remote host | Remote port |
          |---|---|---|
          | L | Listening | Any |
          | P | `10.0.0.4` | 5100 |
          | Q | `10.0.0.7` | 5100 |
          | R | `10.0.0.4` | 5200 |
        choice:
          pick: key
          options:
            - id: L
              text: Socket L
              why: The listening socket accepts only requests to connect, and never data.
            - id: P
              text: Socket P
              why: P is connected to `10.0.0.4`, and a matching port would not be enough.
            - id: Q
              text: Socket Q
              why: The host matches Q, but the remote port does not.
            - id: R
              text: Socket R
              why: R belongs to a different remote host, whatever its port.
            - id: none
              text: None
              why: A reset is only for a segment that neither matches a connection nor asks for a new one.
        run:
          python: |
            s = {("10.0.0.4", 5100): "P", ("10.0.0.7", 5100): "Q", ("10.0.0.4", 5200): "R"}
            print(s.get(("@{ip}", @{port}), "L" if "@{kind}" == "SYN" else "none"))
        steps:
          - title: Decide which fields can tell the sockets apart
            text: |
              All share the server's address and port, so the source address and source port must both match.
          - title: Search the open connections
            text: |
              Only Q is connected to `@{ip}`, and its remote port is 5100. This segment comes from @{port == 5100 ? "that very port" : "another port"}.
          - title: Deliver or refuse the segment
            text: |
              @{key == "Q" ? "All four values match, so Q gets the data" : (key == "L" ? "A SYN with no match asks for a new connection, so it goes to the listening socket L" : "Data with no connection has nowhere to go, so the server answers with a reset")}.
        takeaway: A TCP segment belongs to a connection only if both addresses and both ports match.
      - id: count-the-sockets
        title: Sockets on a name server
        skill: 1
        kind: chain
        variants:
          - {u: 30, h: 4, c: 3}
          - {u: 12, h: 5, c: 2}
          - {u: 50, h: 6, c: 4}
        prompt: |
          A server offers port 53 on one address, over both UDP and TCP. It is answering UDP queries from @{u} hosts. Another @{h} hosts each hold @{c} open TCP connections to it, and it is ready to accept more. What is the least number of sockets that it needs?
        number:
          answer: h * c + 2
          slips:
            - value: u + h * c + 1
              why: That gives each UDP sender a socket, but one socket receives from all of them.
            - value: h * c + 1
              why: That misses either the TCP listener or the UDP socket. They share a port number but are separate.
            - value: h + 2
              why: That gives each TCP host one socket, but its connections have different source ports.
        run:
          python: |
            s = {("tcp", "listen")} | {("udp", 53) for _ in range(@{u})}
            s |= {("tcp", a, p) for a in range(@{h}) for p in range(@{c})}
            print(len(s))
        steps:
          - title: Count the sockets for UDP
            text: |
              Every query has the same destination address and port, so one socket serves all @{u} hosts.
          - title: Count the TCP connections
            text: |
              Each has its own pair of source address and port, which makes $@{h} \times @{c} = @{h * c}$ sockets.
          - title: Keep the door open
            text: |
              New connections need the listening socket, for a total of $1 + @{h * c} + 1 = @{h * c + 2}$.
        takeaway: A TCP server needs a socket for each connection, while a UDP server can use one for everybody.
      - id: setup-saving
        title: What a shorter handshake saves
        skill: 2
        variants:
          - {n: 2}
          - {n: 3}
          - {n: 6}
        prompt: |
          An app opens a new encrypted connection and makes @{n} small requests, each waiting for the last reply. It moves from TCP with TLS 1.3 to QUIC. Both use full handshakes with no retries, and only round trips take time. By what percent does the total time fall?
        number:
          answer: 100 / (n + 2)
          decimals: 1
          unit: '%'
          slips:
            - value: '50'
              why: That is the saving on the setup alone. The requests take as long as before.
            - value: 100 / (n + 1)
              why: That compares the saving with the new time, but a fall is measured from the old one.
        verify: near((80 + 80 + 80 * n) * (1 - answer / 100), 80 + 80 * n)
        steps:
          - title: Count the round trips before the change
            text: |
              TCP connects, TLS agrees on keys, and then the requests run, for $1 + 1 + @{n} = @{n + 2}$.
          - title: Count them afterward
            text: |
              QUIC connects and agrees on keys in the same exchange, for $1 + @{n} = @{n + 1}$.
          - title: Compare the saving with the old total
            text: |
              One round trip is saved, however many requests follow.
              $$\frac{1}{@{n + 2}} = @{100 / (n + 2)}\%$$
        takeaway: A faster handshake matters most on short connections.
      - id: streams-behind-a-loss
        title: Three streams and one loss
        skill: 2
        kind: chain
        variants:
          - {n: 9, k: 2}
          - {n: 12, k: 4}
          - {n: 12, k: 8}
        let:
          b: floor((n - k) / 3)
        prompt: |
          Packets 1 to @{n} carry three files in rotation, A, B, C, A, B, C and so on. Only packet @{k} is lost. QUIC would give each file its own stream, and TCP would put all three in one. Before the loss is repaired, how many **more** packets' data can QUIC hand to the application than TCP can?
        number:
          answer: n - k - b
          slips:
            - value: n - k
              why: That releases every later packet, but those of the damaged stream must still wait.
            - value: n - 1 - b
              why: That is all that QUIC delivers. TCP also delivers whatever came before the gap.
        run:
          python: |
            def ready(streams):
                return sum(p < @{k} or (p - @{k}) % streams != 0 for p in range(1, @{n} + 1))
            print(ready(3) - ready(1))
        steps:
          - title: Find what a single ordered stream holds back
            text: |
              TCP stops at the gap, so all $@{n} - @{k} = @{n - k}$ later packets wait.
          - title: Find what separate streams hold back
            text: |
              QUIC stops only the stream that lost data. That is every third packet from @{k + 3} onward, or @{plural(b, "packet")}.
          - title: Compare the two
            text: |
              Both deliver what came before the gap, so QUIC is ahead by $@{n - k} - @{b} = @{n - k - b}$.
        takeaway: In QUIC, a loss delays only the streams whose data was in the lost packet.
  - id: check-and-wait
    title: Check, Then Wait
    cards:
      - title: The Internet checksum
        text: |
          Add the words in **ones' complement** arithmetic, where a carry out of the top is added back in at the bottom. Then flip every bit. Real words have 16 bits, but shorter ones work the same way.

          With 4 bits, `1100` plus `0110` is `10010`. Wrapping the carry gives `0011`, so the checksum is `1100`.

          The receiver adds the words and the checksum, and expects all ones. Any damage that leaves the sum unchanged goes unnoticed.
      - title: Stop and wait
        text: |
          A **stop-and-wait** sender transmits one packet, which takes $t = L/R$, and then idles for a round-trip time (RTT) until the acknowledgment (ACK) comes. Its **utilization** is
          $$U = \frac{t}{t + \text{RTT}}$$
          With 1 ms of sending and an RTT of 9 ms, that is 10%.

          If no ACK comes before a **timeout**, it sends the packet again. When each try succeeds with probability $s$, a packet needs $1/s$ tries on average.
        figures:
          - alt: Time runs to the right. A packet leaves the sender over a short time t, crosses to the receiver, and an ACK returns one RTT after its last bit left.
            diagram: |
              line 0,2.5 8,2.5 gray
              line 0,0 8,0 gray
              text -0.1,2.5 "Sender" left
              text -0.1,0 "Receiver" left
              polygon 0.4,2.5 1.8,2.5 4.6,0 3.2,0 fill blue
              arrow 4.6,0 7.4,2.5 "ACK" orange mid below-right
              dim 0.4,2.5 1.8,2.5 "t" above
              dim 1.8,2.5 7.4,2.5 "RTT" above
    problems:
      - id: checksum-of-three-words
        title: A checksum by hand
        skill: 3
        variants:
          - {a: 181, b: 108, c: 35}
          - {a: 202, b: 89, c: 150}
          - {a: 230, b: 217, c: 116}
        let:
          S: a + b + c
          lo: mod(S, 256)
          k: floor(S / 256)
        prompt: |
          Find the Internet checksum of these three words, using 8-bit words in place of 16-bit ones.

          ```text
          @{bin(a, 8)}
          @{bin(b, 8)}
          @{bin(c, 8)}
          ```
        choice:
          show: '`@{bin(it, 8)}`'
          right: {value: 255 - lo - k}
          wrong:
            - value: lo + k
              why: That is the wrapped sum, whose bits have yet to be flipped.
            - value: 255 - lo
              why: That throws the carry away, but it must be added back in at the bottom.
            - value: 255 - bitXor(bitXor(a, b), c)
              why: That combines the columns by XOR before flipping, so no carries pass between them.
        verify: mod(a + b + c + answer, 255) == 0
        steps:
          - title: Add the words, keeping any overflow
            text: |
              In decimal, $@{a} + @{b} + @{c} = @{S}$. That is `@{bin(S)}`, which is too long for one word.
          - title: Wrap the overflow around
            text: |
              The low 8 bits are `@{bin(lo, 8)}`. Adding the carry `@{bin(k)}` gives `@{bin(lo + k, 8)}`.
          - title: Flip every bit
            text: |
              The checksum is `@{bin(255 - lo - k, 8)}`. Added to the wrapped sum, it gives the all-ones word that the receiver expects.
        takeaway: To make an Internet checksum, add, wrap the carry and flip.
      - id: idle-sender
        title: How busy a waiting sender is
        skill: 4
        variants:
          - {L: 1500, R: 6, p: 15}
          - {L: 1000, R: 2, p: 8}
          - {L: 1250, R: 10, p: 12}
        let:
          t: 8 * L / (1000 * R)
        prompt: |
          A stop-and-wait sender uses packets of @{L} bytes on a @{R} Mb/s link. The **one-way** propagation delay is @{p} ms. Nothing is lost, and ACKs take no time to transmit. For what percent of the time is the sender transmitting?
        number:
          answer: 100 * t / (t + 2 * p)
          decimals: 2
          unit: '%'
          slips:
            - value: 100 * t / (t + p)
              why: That waits only for the packet to arrive. The ACK must also travel back.
            - value: 100 * t / (2 * p)
              why: That leaves the packet's own transmission out of the cycle.
        verify: busy = answer / 100; near(busy / (1 - busy) * 2 * p / 1000 * R * 1e6, 8 * L)
        steps:
          - title: Find the busy part of a cycle
            text: |
              The sender works only while it pushes out one packet.
              $$t = \frac{8 \times @{L}}{@{1000 * R}} = @{t}\ \text{ms}$$
          - title: Find the whole cycle
            text: |
              The last bit crosses and the ACK returns, so a cycle lasts $@{t} + 2 \times @{p} = @{t + 2 * p}$ ms.
          - title: Compare the two
            text: |
              Every cycle is the same, so one gives the long-run share.
              $$\frac{@{t}}{@{t + 2 * p}} = @{100 * t / (t + 2 * p)}\%$$
        takeaway: Stop-and-wait wastes a link whenever the round trip is long beside one packet's transmission.
      - id: damage-that-slips-through
        title: Damage that a checksum misses
        skill: 3
        kind: chain
        variants:
          - {a: 82, b: 45, k: 4}
          - {a: 100, b: 27, k: 8}
          - {a: 73, b: 54, k: 16}
        prompt: |
          The words `@{bin(a, 8)}` and `@{bin(b, 8)}` are sent with an 8-bit Internet checksum. The checksum arrives intact, but the words do not. Which received pair would be **accepted**?
        choice:
          show: '`@{bin(it[1], 8)}` `@{bin(it[2], 8)}`'
          right: {value: '[a + k, b - k]'}
          wrong:
            - value: '[a + k, b]'
              why: One flipped bit always changes the sum, here by @{k}.
            - value: '[a + 128, b + 128]'
              why: Two flips in a column cancel only if they go opposite ways. These make a carry, which wraps around and is noticed.
            - value: '[a - 64, b + 128]'
              why: These flips go opposite ways, but in columns of different worth.
        verify: mod(sum(answer) + 255 - mod(a + b, 255), 255) == 0
        steps:
          - title: Ask what the receiver really tests
            text: |
              It sees only the sum. A pair passes if it adds up as the original did, to $@{a} + @{b} = @{a + b}$.
          - title: Work out which flips cancel
            text: |
              A 0 that becomes 1 adds its column's worth, and a 1 that becomes 0 in the same column takes it away again.
          - title: Find the pair with such flips
            text: |
              In `@{bin(a + k, 8)}` and `@{bin(b - k, 8)}`, the column worth @{k} has flipped both ways, and $@{a + k} + @{b - k} = @{a + b}$.
        takeaway: A checksum catches every single flipped bit, but misses opposite flips in one column.
      - id: packet-for-a-target
        title: A packet size for a target
        skill: 4
        kind: chain
        variants:
          - {R: 2, T: 3, U: 80}
          - {R: 10, T: 2, U: 60}
          - {R: 1, T: 6, U: 75}
        let:
          t: T * U / (100 - U)
        prompt: |
          A stop-and-wait link runs at @{R} Mb/s. Each ACK comes back @{T} ms after the packet's last bit has left, and nothing is lost. What is the smallest packet, in **bytes**, that keeps the sender busy @{U}% of the time?
        number:
          answer: 125 * R * t
          unit: bytes
          slips:
            - value: 1.25 * R * T * U
              why: That takes @{U}% of the wait alone, but the cycle includes the transmission too.
            - value: 1000 * R * t
              why: That is the size in bits.
        verify: s = 8 * answer / (R * 1e6); near(s / (s + T / 1000), U / 100)
        steps:
          - title: Compare the busy time with the idle time
            text: |
              The wait of @{T} ms must be only @{100 - U}% of a cycle, and the transmission the other @{U}%.
              $$t = @{T} \times \frac{@{U}}{@{100 - U}} = @{t}\ \text{ms}$$
          - title: Fill that time with bits
            text: |
              The link sends @{1000 * R} bits per millisecond, so the packet has $@{1000 * R} \times @{t} = @{1000 * R * t}$ bits.
          - title: Change to bytes
            text: |
              That is $@{1000 * R * t}/8 = @{125 * R * t}$ bytes. Anything shorter spends a larger share of its cycle waiting.
        takeaway: Stop-and-wait is efficient only when a packet takes longer to send than its ACK takes to return.
      - id: goodput-with-timeouts
        title: Waiting on a lossy link
        skill: 4
        kind: chain
        variants:
          - {p: 0.2, r: 18, T: 78}
          - {p: 0.5, r: 28, T: 48}
          - {p: 0.2, r: 8, T: 58}
        let:
          f: p / (1 - p)
          C: 2 + r + f * (2 + T)
        prompt: |
          A stop-and-wait sender takes 2 ms to transmit 8000 bits of data. The ACK comes @{r} ms after the last bit leaves. Each try fails independently with probability @{p}, and is then repeated @{T} ms after its last bit left. What is the long-run rate of **new** data, in kb/s?
        number:
          answer: 8000 / C
          decimals: 0
          unit: kb/s
          slips:
            - value: 8000 * (1 - p) / (2 + r)
              why: That makes a failed try as short as a good one, but it lasts until the timeout.
            - value: 8000 / (2 + r + p * (2 + T))
              why: That allows at most one failure for a packet, but a repeat can fail too.
        verify: near(answer * (p * (2 + T) + (1 - p) * (2 + r)), 8000 * (1 - p))
        steps:
          - title: Count the tries for one packet
            text: |
              On average there are $1/@{1 - p} = @{1 / (1 - p)}$. Exactly one succeeds, so the mean number of failures is @{f}.
          - title: Give each kind of try its time
            text: |
              A success takes @{2 + r} ms and a failure @{2 + T} ms.
              $$@{2 + r} + @{f} \times @{2 + T} = @{C}\ \text{ms}$$
          - title: Spread one packet over that time
            text: |
              Bits per millisecond are kb/s, so the rate is $8000/@{C} = @{8000 / C}$ kb/s.
        takeaway: Each loss costs a stop-and-wait sender a whole timeout, and not just another round trip.
  - id: sliding-windows
    title: Sliding Windows
    cards:
      - title: Keep the pipe full
        text: |
          A **window** of $W$ lets a sender have $W$ packets unacknowledged. If each takes $t$ to send, the first ACK comes at $t + \text{RTT}$, so the utilization is
          $$U = \min\left(1, \frac{Wt}{t + \text{RTT}}\right)$$
          To never pause, the window must hold the **bandwidth-delay product**, rate times RTT, plus the one packet being sent. With 1 ms packets and an RTT of 9 ms, that is 10 packets. On a path, use the bottleneck's rate.
      - title: Two ways to repair a loss
        text: |
          A **Go-Back-N** receiver discards any packet that is out of order. Its ACKs are **cumulative**, so an ACK for packet 5 covers all up to 5. On a timeout, the sender repeats every unacknowledged packet.

          A **selective repeat** receiver keeps packets that come early, and acknowledges each by itself. The sender repeats only those whose own ACK is missing.

          In both, the window starts at the oldest unacknowledged packet. With $k$-bit sequence numbers, it can be at most $2^k - 1$ for Go-Back-N and $2^{k-1}$ for selective repeat, or an old packet could pass for a new one.
    problems:
      - id: window-to-fill-a-link
        title: A window that never stalls
        skill: 5
        variants:
          - {R: 20, p: 15}
          - {R: 5, p: 40}
          - {R: 50, p: 12}
        let:
          t: 10 / R
        prompt: |
          A sends packets of 1250 bytes to B over the link shown. ACKs take no time to transmit, and each is sent once its whole packet has arrived. What is the smallest window, in packets, that lets A send without pausing?
        figures:
          - alt: The link between A and B runs at @{R} Mb/s, with a propagation delay of @{p} ms each way.
            graph: |
              digraph {
                rankdir=LR
                A -> B [dir=both, label="@{R} Mb/s\n@{p} ms each way"]
              }
        number:
          answer: 1 + p * R / 5
          unit: packets
          slips:
            - value: p * R / 5
              why: That covers the round trip, but the ACK's journey begins only after a whole packet has been sent.
            - value: 1 + p * R / 10
              why: That fills the link one way. A must also keep sending while the ACK returns.
        verify: near(answer * 1250 * 8 / (R * 1e6), 1250 * 8 / (R * 1e6) + 2 * p / 1000)
        steps:
          - title: Time one packet
            text: |
              It has 10,000 bits, so it takes $10{,}000/@{1000 * R} = @{t}$ ms to send.
          - title: Find when the window first slides
            text: |
              The first packet is sent, crosses and is acknowledged after $@{t} + 2 \times @{p} = @{t + 2 * p}$ ms.
          - title: Fill that time with packets
            text: |
              A must be allowed to keep going until then.
              $$W = \frac{@{t + 2 * p}}{@{t}} = @{1 + p * R / 5}$$
        takeaway: A window must cover everything that can be sent before the first ACK comes back.
      - id: go-back-n-repeats
        title: What a timeout sends again
        skill: 6
        variants:
          - {k: 2}
          - {k: 1}
          - {k: 3}
        prompt: |
          A Go-Back-N sender has a window of 5 and plenty of data. The figure shows its first five packets. Only packet @{k} is lost, and all ACKs arrive well before the timeout. The sender sends new packets whenever its window allows. Which packets does it repeat at the timeout?
        figures:
          - alt: Packets 0 to 4 leave the sender in turn. Packet @{k} is lost on the way, and the others reach the receiver.
            diagram: |
              line 0,2.4 8,2.4 gray
              line 0,0 8,0 gray
              text -0.1,2.4 "Sender" left
              text -0.1,0 "Receiver" left
              arrow 0.5,2.4 1.7,0 "0" blue tail above
              arrow 2,2.4 @{k == 1 ? "2.5,1.4" : "3.2,0"} "1" blue tail above
              arrow 3.5,2.4 @{k == 2 ? "4,1.4" : "4.7,0"} "2" blue tail above
              arrow 5,2.4 @{k == 3 ? "5.5,1.4" : "6.2,0"} "3" blue tail above
              arrow 6.5,2.4 7.7,0 "4" blue tail above
              text @{1.2 + 1.5 * k},1 "×" red
        choice:
          show: '@{it[1] == it[2] ? "Only packet" : concat("Packets ", string(it[1]), " to")} @{it[2]}'
          right: {value: '[k, k + 4]'}
          wrong:
            - value: '[k, k]'
              why: That is selective repeat. A Go-Back-N receiver has discarded everything after the gap.
            - value: '[k, 4]'
              why: That freezes the window, but it slid forward for each packet acknowledged before the gap.
            - value: '[0, 4]'
              why: That repeats the original window, although everything before packet @{k} has been acknowledged.
        verify: 'sent = filter(0:20, f(n) = n >= k and n - k < 5); answer[1] == min(sent) and answer[2] == max(sent)'
        steps:
          - title: Find how far the ACKs get
            text: |
              The receiver accepts everything through packet @{k - 1}. It discards the later ones, and repeats its ACK for @{k - 1}.
          - title: Slide the window
            text: |
              The window now starts at @{k} and holds five packets, so the sender has gone on as far as packet @{k + 4}.
          - title: Apply the timeout
            text: |
              None of those five is acknowledged, so packets @{k} to @{k + 4} all go again.
        takeaway: Go-Back-N repeats the window as it stands at the timeout, starting from the lost packet.
      - id: lost-acknowledgments
        title: When only the ACKs are lost
        skill: 6
        kind: chain
        variants:
          - {ok: [0, 1, 0, 1, 1], g: 0, top: 5}
          - {ok: [0, 0, 1, 1, 0], g: 1, top: 4}
          - {ok: [1, 0, 1, 0, 0], g: 2, top: 3}
        let:
          s: 5 - sum(ok)
        prompt: |
          A sender's last five packets all arrive in order, and each is acknowledged. The figure shows what becomes of each ACK. Those that arrive do so before any timer ends, and the remaining timers then all end together. How many packets are repeated under Go-Back-N (GBN), and how many under selective repeat (SR)?
        figures:
          - alt: 'The ACKs for packets 1 to 5 are, in order: @{ok[1] ? "received" : "lost"}, @{ok[2] ? "received" : "lost"}, @{ok[3] ? "received" : "lost"}, @{ok[4] ? "received" : "lost"} and @{ok[5] ? "received" : "lost"}.'
            diagram: |
              rect 0,0 1.8,1.2 "@{ok[1] ? "OK" : "Lost"}" fill @{ok[1] ? "green" : "red"}
              rect 2,0 3.8,1.2 "@{ok[2] ? "OK" : "Lost"}" fill @{ok[2] ? "green" : "red"}
              rect 4,0 5.8,1.2 "@{ok[3] ? "OK" : "Lost"}" fill @{ok[3] ? "green" : "red"}
              rect 6,0 7.8,1.2 "@{ok[4] ? "OK" : "Lost"}" fill @{ok[4] ? "green" : "red"}
              rect 8,0 9.8,1.2 "@{ok[5] ? "OK" : "Lost"}" fill @{ok[5] ? "green" : "red"}
              text 0.9,1.6 "ACK 1"
              text 2.9,1.6 "ACK 2"
              text 4.9,1.6 "ACK 3"
              text 6.9,1.6 "ACK 4"
              text 8.9,1.6 "ACK 5"
        choice:
          show: 'GBN @{it[1]}, SR @{it[2]}'
          right: {value: '[g, s]'}
          wrong:
            - value: '[5 - ok[1], s]'
              why: That goes back to the first lost ACK, but a later cumulative ACK has covered it.
            - value: '[g, g]'
              why: That treats selective repeat's ACKs as cumulative, but each speaks for one packet only.
            - value: '[s, s]'
              why: That makes Go-Back-N need every ACK, when only the highest one matters.
        verify: 'answer[1] == 5 - max(ok .* [1, 2, 3, 4, 5]) and answer[2] == count(filter(ok, "x == 0"))'
        steps:
          - title: Recall what one ACK means in each protocol
            text: |
              In Go-Back-N it covers its packet and all earlier ones. In selective repeat it covers one packet.
          - title: Use the highest ACK for Go-Back-N
            text: |
              ACK @{top} arrives and settles packets 1 to @{top}, which leaves $5 - @{top} = @{g}$ to repeat.
          - title: Use every ACK for selective repeat
            text: |
              The sender cannot tell a lost ACK from a lost packet, so it repeats all @{s} whose ACKs went missing.
        takeaway: A cumulative ACK makes up for any earlier ACKs that were lost.
      - id: rank-four-windows
        title: Four transfers compared
        skill: 5
        kind: chain
        prompt: |
          Each transfer is listed with its window, its RTT and its bottleneck rate. Nothing is lost, one packet's transmission time is negligible, and 1 kB is 8000 bits. Order them by throughput, **lowest** first.
        order:
          - text: 100 kB, 200 ms, 1000 Mb/s
            why: One window in each long round trip is only 4 Mb/s.
          - text: 500 kB, 20 ms, 10 Mb/s
            why: The window would allow 200 Mb/s, but the link stops at 10.
          - text: 25 kB, 10 ms, 100 Mb/s
            why: The window is small, but it turns over often enough for 20 Mb/s.
          - text: 400 kB, 80 ms, 50 Mb/s
            why: The window allows 40 Mb/s, which the link can carry.
        verify: T(w, r, c) = min(8 * w / r, c); T(100, 200, 1000) < T(500, 20, 10) and T(500, 20, 10) < T(25, 10, 100) and T(25, 10, 100) < T(400, 80, 50)
        steps:
          - title: Find the rate that each window allows
            text: |
              At most one window goes in each round trip. Kilobits per millisecond are Mb/s.
              $$\begin{aligned} 800/200 &= 4 \\ 4000/20 &= 200 \\ 200/10 &= 20 \\ 3200/80 &= 40 \end{aligned}$$
          - title: Cap each at its bottleneck
            text: |
              Only the 500 kB window is larger than its bandwidth-delay product, so that transfer is held to 10 Mb/s.
          - title: Compare the results
            text: |
              They are 4, 10, 20 and 40 Mb/s. The fastest link gives the slowest transfer.
        takeaway: Throughput is the smaller of the bottleneck rate and one window for each round trip.
      - id: sequence-bits
        title: Bits for the sequence number
        skill: 6
        kind: chain
        variants:
          - {R: 8, T: 40}
          - {R: 16, T: 100}
          - {R: 4, T: 540}
        let:
          W: 1 + T * R / 8
          k: ceil(log2(2 * W))
        prompt: |
          A **selective repeat** protocol must keep a link of @{R} Mb/s full with packets of 8000 bits. Each ACK returns @{T} ms after its packet's last bit leaves. The link can lose packets, but never reorders them. What is the fewest bits that the sequence number can have?
        number:
          answer: k
          unit: bits
          slips:
            - value: k - 1
              why: That numbers one window, which would do for Go-Back-N. Selective repeat needs numbers for two.
            - value: 2 * W
              why: That is how many sequence numbers are needed, and not the bits to write them.
        verify: ok(b) = (2^(b - 1) - 1) * 8 / R >= T; ok(answer) and not ok(answer - 1)
        steps:
          - title: Size the window
            text: |
              A packet takes @{8 / R} ms to send, and the window must last until the first ACK.
              $$W = \frac{@{8 / R} + @{T}}{@{8 / R}} = @{W}$$
          - title: Allow for the worst loss of ACKs
            text: |
              The receiver may move on by a whole window while the sender repeats the old one. The two must share no numbers, so $2 \times @{W} = @{2 * W}$ are needed.
          - title: Find the bits that give so many
            text: |
              Since $2^@{k - 1} = @{2^(k - 1)}$ is too few and $2^@{k} = @{2^k}$ is enough, the field needs @{k} bits.
        takeaway: Selective repeat needs twice as many sequence numbers as its window holds.
