skills:
  - Follow the segments that open and close a connection
  - Work out sequence and acknowledgment numbers
  - Update the round-trip estimate and the timeout
  - Find how much the receive window still allows
  - Trace slow start and congestion avoidance
  - Read losses from a graph of the congestion window
lessons:
  - id: connections-and-bytes
    title: Connections and Byte Numbers
    cards:
      - title: Opening and closing
        text: |
          A client opens with a **SYN**, the server answers with a **SYN-ACK**, and the client sends an **ACK**, which may carry data. Each side picks its own initial sequence number, and is connected once it gets the acknowledgment of that number.

          Each direction closes by itself. A **FIN** says that its sender has no more data, and is acknowledged like data. The other side may go on sending until it sends its own FIN. The side that closed first then lingers in **TIME-WAIT**, in case its last ACK was lost.
        figures:
          - alt: Time runs downward. A SYN goes from client to server, a SYN-ACK comes back, and an ACK goes to the server.
            diagram: |
              line 0,0 0,5.6 gray
              line 7,0 7,5.6 gray
              text 0,6.1 "Client"
              text 7,6.1 "Server"
              arrow 0,5.3 7,3.7 blue
              arrow 7,3.6 0,2 orange
              arrow 0,1.9 7,0.3 blue
              text -0.1,5.2 "SYN" left
              text 7.1,3.6 "SYN-ACK" right
              text -0.1,1.9 "ACK" left
              height 150
      - title: TCP numbers bytes
        text: |
          A segment's **sequence number** is the number of its first byte. Its **acknowledgment number** is the next byte expected from the other side. A segment numbered 500 with 100 bytes holds bytes 500 to 599, and is answered by ACK 600.

          A SYN and a FIN each use up one number, while a bare ACK uses none.

          ACKs are **cumulative**. A receiver keeps data that arrives beyond a gap, but goes on asking for the first missing byte. When the gap fills, its ACK jumps past all that is now in order.
    problems:
      - id: half-closed
        title: Closing with a reply still to send
        skill: 1
        prompt: |
          A client has sent a request and closes its side of the connection. The server acknowledges this at once, but needs a few seconds to prepare its reply. Nothing is lost. Order these events.
        order:
          - text: The client sends a FIN
            why: It has no more data, though it can still receive.
          - text: The server acknowledges a FIN
            why: TCP does this right away, without waiting for the application.
          - text: The server sends its reply
            why: Only the client's direction is closed, so the server can still send.
          - text: The client acknowledges a FIN
            why: The server's FIN comes after the last byte of its reply.
          - text: The client's TIME-WAIT ends
            why: This wait starts when it acknowledges the server's FIN.
        steps:
          - title: Treat the two directions separately
            text: |
              The client's FIN and its ACK close only the direction from client to server.
          - title: Finish the other direction
            text: |
              A FIN marks the end of a stream, so the server sends its own only after the reply. The client then acknowledges it.
          - title: Guard the last message
            text: |
              Nothing confirms that last ACK. The client waits so that it could answer a repeated FIN.
        takeaway: A FIN closes one direction, and data can still flow the other way.
      - id: handshake-timeline
        title: A handshake against the clock
        skill: 1
        variants:
          - {d: 20}
          - {d: 35}
        prompt: |
          A client sends a SYN at time 0. Every segment takes @{d} ms to cross, and both sides answer at once. The client puts a short request in the last segment of the handshake. Match each event to its time.
        match:
          - left: The server learns the client's first number
            right: '@{d} ms'
            why: The SYN carries it, and crosses once.
          - left: The client is connected
            right: '@{2 * d} ms'
            why: The SYN-ACK confirms the client's number and supplies the server's.
          - left: The server is connected
            right: '@{3 * d} ms'
            why: The server must wait for its own number to be acknowledged.
          - left: The reply reaches the client
            right: '@{4 * d} ms'
            why: The request comes with the third segment, and the reply is the fourth crossing.
        steps:
          - title: List the segments in order
            text: |
              They are the SYN, the SYN-ACK, the ACK with the request, and the reply. Each leaves when the one before arrives.
          - title: Ask when each side knows that it has been heard
            text: |
              The client knows after two crossings, at @{2 * d} ms. The server knows only after the third, at @{3 * d} ms.
          - title: Add the reply
            text: |
              One more crossing brings it at @{4 * d} ms, two round trips from the start.
        takeaway: The client is connected half a round trip before the server is.
      - id: numbers-in-a-reply
        title: The numbers in the next segment
        skill: 2
        variants:
          - {s: 4200, a: 910, n: 300, m: 80}
          - {s: 1500, a: 7300, n: 120, m: 500}
          - {s: 860, a: 2400, n: 40, m: 250}
        prompt: |
          Host A sends @{n} bytes in a segment with sequence number @{s} and acknowledgment number @{a}. Nothing else is in flight or missing. B answers with @{m} bytes of its own. What numbers does **B's** segment carry?
        choice:
          show: 'Seq @{it[1]}, ACK @{it[2]}'
          right: {value: '[a, s + n]'}
          wrong:
            - value: '[a, s + n - 1]'
              why: That names the last byte received, but an ACK names the next one wanted.
            - value: '[a + m, s + n]'
              why: That adds B's data to its own sequence number, which should label the first byte.
            - value: '[a, s + 1]'
              why: That counts segments, but TCP counts bytes.
        verify: 'answer[1] == a and count(s:(answer[2] - 1)) == n'
        steps:
          - title: Find where B's own stream has reached
            text: |
              A has asked for byte @{a}, and nothing is in flight. So B's data starts at @{a}.
          - title: Find the bytes that B has just received
            text: |
              The @{n} bytes run from @{s} to @{s + n - 1}.
          - title: Ask for the next one
            text: |
              B acknowledges with $@{s} + @{n} = @{s + n}$. Its own @{m} bytes affect only later segments.
        takeaway: A sequence number counts your own bytes, and an acknowledgment number counts the other side's.
      - id: bytes-from-a-capture
        title: Data sent over a whole connection
        skill: 2
        kind: chain
        variants:
          - {s: 7000, a: 9502, r: 500}
          - {s: 1250, a: 5252, r: 1000}
          - {s: 30400, a: 31902, r: 300}
        prompt: |
          In a packet capture, a client's SYN has sequence number @{s}. The server's ACK of the client's FIN has acknowledgment number @{a}. One segment of @{r} bytes was sent twice. How many bytes did the server's application receive?
        number:
          answer: a - s - 2
          unit: bytes
          slips:
            - value: a - s
              why: That counts the SYN and the FIN as data. Each uses a number but carries no byte.
            - value: a - s - 1
              why: That allows for only one of the SYN and the FIN.
            - value: a - s - 2 - r
              why: A repeated segment reuses its old numbers, so there is nothing to subtract for it.
        verify: fin = s + 1 + answer; fin + 1 == a
        steps:
          - title: Find the number of the first data byte
            text: |
              The SYN takes @{s}, so the data starts at @{s + 1}.
          - title: Find the number of the last
            text: |
              ACK @{a} means that the FIN took @{a - 1}, so the data ends at @{a - 2}.
          - title: Count the bytes in that range
            text: |
              The repeat used no new numbers, and is delivered only once.
              $$@{a - 2} - @{s + 1} + 1 = @{a - s - 2}$$
        takeaway: Sequence numbers count each data byte once, plus one each for the SYN and the FIN.
      - id: acks-around-a-gap
        title: Acknowledging segments out of order
        skill: 2
        kind: chain
        variants:
          - {s: 100, a: 50, b: 80, c: 40}
          - {s: 400, a: 100, b: 60, c: 120}
          - {s: 250, a: 30, b: 200, c: 70}
        let:
          p: s + a
          q: s + a + b
          r: s + a + b + c
        prompt: |
          A receiver expects byte @{s}. Three segments arrive in the order shown. It keeps data that comes early, and acknowledges each segment at once. What are its three acknowledgment numbers?

          | Arrival | Sequence | Bytes |
          |---|---|---|
          | 1st | @{s} | @{a} |
          | 2nd | @{q} | @{c} |
          | 3rd | @{p} | @{b} |
        choice:
          show: '@{it[1]}, @{it[2]}, @{it[3]}'
          right: {value: '[p, p, r]'}
          wrong:
            - value: '[p, r, q]'
              why: That acknowledges each segment by itself, but a TCP ACK cannot pass a gap.
            - value: '[p, p, q]'
              why: That forgets the early segment, which the receiver has kept.
            - value: '[p, q, r]'
              why: Those would be the ACKs if the segments had arrived in order.
        run:
          python: |
            have, want, out = set(), @{s}, []
            for seq, n in [(@{s}, @{a}), (@{s + a + b}, @{c}), (@{s + a}, @{b})]:
                have |= set(range(seq, seq + n))
                while want in have:
                    want += 1
                out.append(str(want))
            print(", ".join(out))
        steps:
          - title: Take the segment that was expected
            text: |
              It moves the first missing byte to $@{s} + @{a} = @{p}$.
          - title: Take the segment beyond the gap
            text: |
              Bytes @{q} to @{r - 1} are stored, but @{p} is still missing. The ACK is a duplicate, @{p}.
          - title: Fill the gap
            text: |
              Bytes @{p} to @{q - 1} join up with the stored ones, so the ACK jumps to @{r}.
        takeaway: A TCP acknowledgment always names the first byte that is still missing.
  - id: timers-and-flow-control
    title: Timers and Flow Control
    cards:
      - title: A timeout that follows the path
        text: |
          TCP keeps a smoothed round-trip time $S$ and its variation $V$. For a new sample $R$, it updates $V$ **first**, using the old $S$.
          $$V \leftarrow \tfrac34 V + \tfrac14 |S - R|$$
          $$S \leftarrow \tfrac78 S + \tfrac18 R$$
          The **retransmission timeout** (RTO) is $S + 4V$, though real systems also set a minimum. Values of 50 ms and 5 ms give 70 ms.

          Each timeout **doubles** the RTO. By **Karn's rule**, a segment that was sent twice gives no sample, since its ACK could belong to either copy.
      - title: The receiver sets a limit
        text: |
          **Flow control** keeps a sender from overfilling the receiver's buffer. Each ACK advertises a **receive window**, the buffer's size minus the data that the application has not yet read.

          The window is counted from the acknowledgment number, so bytes already in flight use part of it. Here a window of 5000 bytes, with 2000 in flight, allows 3000 more. If the application reads more slowly than data arrives, the window shrinks to zero and the sender must wait.
        figures:
          - alt: After the acknowledged bytes comes a window of 5000, made of 2000 bytes in flight and 3000 that may be sent.
            diagram: |
              rect 0,0 2.5,1.2 "ACKed" fill gray
              rect 2.5,0 5.5,1.2 "2000 sent" fill orange
              rect 5.5,0 10,1.2 "3000 allowed" fill green
              dim 2.5,0 10,0 "Window of 5000" below
    problems:
      - id: room-in-the-window
        title: How much more may be sent
        skill: 4
        variants:
          - {a: 12000, n: 15500, w: 8000}
          - {a: 40000, n: 46000, w: 7200}
          - {a: 5000, n: 7400, w: 6000}
        prompt: |
          The latest ACK to reach a sender has acknowledgment number @{a} and a receive window of @{w} bytes. The next new byte to send is number @{n}. Congestion is no limit. How many more bytes may it send now?
        figures:
          - alt: The stream is acknowledged up to the mark at @{a}, sent up to the mark at @{n}, and unsent after that.
            diagram: |
              rect 0,0 3,1.2 "ACKed" fill gray
              rect 3,0 6.5,1.2 "In flight" fill orange
              rect 6.5,0 10,1.2 "Unsent" fill blue
              text 3,-0.5 "@{a}"
              text 6.5,-0.5 "@{n}"
        number:
          answer: w - (n - a)
          unit: bytes
          slips:
            - value: w
              why: That ignores the bytes in flight, which will also need room in the buffer.
            - value: n - a
              why: That is the part of the window that is already used.
        verify: last = n + answer - 1; last == a + w - 1
        steps:
          - title: Count the bytes in flight
            text: |
              The receiver had not counted these when it advertised its window. There are $@{n} - @{a} = @{n - a}$.
          - title: Take them out of the window
            text: |
              That leaves room for $@{w} - @{n - a} = @{w - n + a}$ bytes.
          - title: Check against the window's far edge
            text: |
              The first forbidden byte is $@{a} + @{w} = @{a + w}$, which is @{w - n + a} beyond the next one to send.
        takeaway: The usable window is the advertised window minus the bytes in flight.
      - id: timeout-after-a-sample
        title: The timeout after a new sample
        skill: 3
        variants:
          - {S: 100, V: 12, R: 140}
          - {S: 200, V: 20, R: 120}
          - {S: 80, V: 8, R: 104}
        let:
          v: 0.75 * V + abs(S - R) / 4
          s: (7 * S + R) / 8
        prompt: |
          A sender has a smoothed RTT of $S = @{S}$ ms and a variation of $V = @{V}$ ms. It measures $R = @{R}$ ms, and updates in this order.
          $$V \leftarrow \tfrac34 V + \tfrac14 |S - R|$$
          $$S \leftarrow \tfrac78 S + \tfrac18 R$$
          With the standard safety margin and no minimum, what is its new retransmission timeout?
        number:
          answer: s + 4 * v
          unit: ms
          slips:
            - value: s + 4 * V
              why: That keeps the old variation, but the surprising sample has raised it.
            - value: s + 3 * V + abs(s - R)
              why: That measures the sample's error from the new average. The variation is updated first.
            - value: s + v
              why: That adds the variation once, but the margin is four times the variation.
        verify: err = R - S; near(answer, S + err / 8 + 4 * (V + (abs(err) - V) / 4))
        steps:
          - title: Update the variation
            text: |
              The sample is @{abs(S - R)} ms from the old average. In milliseconds,
              $$\tfrac34 \times @{V} + \tfrac14 \times @{abs(S - R)} = @{v}$$
          - title: Update the average
            text: |
              It moves an eighth of the way toward the sample.
              $$\tfrac78 \times @{S} + \tfrac18 \times @{R} = @{s}$$
          - title: Add the safety margin
            text: |
              The timeout is $@{s} + 4 \times @{v} = @{s + 4 * v}$ ms, up from @{S + 4 * V} ms@{R < S ? " even though the sample was fast" : ""}.
        takeaway: A surprising sample widens the timeout's margin, whether it was slow or fast.
      - id: repeated-timeouts
        title: A segment lost again and again
        skill: 3
        variants:
          - {T: 1, n: 3, r: 0.2}
          - {T: 1.5, n: 4, r: 0.4}
          - {T: 1.2, n: 3, r: 0.3}
        let:
          W: T * (2^n - 1)
        prompt: |
          A sender's retransmission timeout is @{T} s when it sends a lone segment. The first @{n} copies are all lost, and the timer backs off in the standard way. The next copy is acknowledged after a round trip of @{r} s. How long after the first copy was sent does the ACK arrive?
        number:
          answer: W + r
          unit: s
          slips:
            - value: n * T + r
              why: That keeps the timeout fixed, but it doubles each time that it runs out.
            - value: 2 * W + r
              why: That doubles the timeout before the first wait, which should be the original @{T} s.
        verify: near(answer - r, sumOf(f(k) = T * 2^k, 0, n - 1))
        steps:
          - title: List the wait after each lost copy
            text: |
              Silence suggests congestion, so each wait is twice the last. In seconds, they are @{T * 2 .^ (0:(n - 1))}.
          - title: Find when the good copy leaves
            text: |
              The waits follow one another.
              $$@{T} \times (2^@{n} - 1) = @{W}\ \text{s}$$
          - title: Add its round trip
            text: |
              The ACK comes at $@{W} + @{r} = @{W + r}$ s. By Karn's rule, it is not used as an RTT sample.
        takeaway: Repeated timeouts double the wait each time, so a few losses in a row cause a long stall.
      - id: slow-reader
        title: An application that reads slowly
        skill: 4
        kind: chain
        variants:
          - {B: 600, R: 40, r: 8, F: 2000}
          - {B: 300, R: 64, r: 16, F: 1500}
          - {B: 900, R: 80, r: 32, F: 4100}
        let:
          t: 8 * B / (R - r)
          D: R * t / 8
        prompt: |
          A sender has @{F} kB to send, and its link runs at @{R} Mb/s. The receiver's buffer holds @{B} kB and starts empty, and its application reads at a steady @{r} Mb/s. Only flow control holds the sender back, and the RTT is negligible. When does the sender finish **sending**? Take 1 kB as 8000 bits.
        number:
          answer: t + 8 * (F - D) / r
          unit: ms
          slips:
            - value: 8 * F / R
              why: That keeps the link's full rate, but the window closes once the buffer is full.
            - value: 8 * F / r
              why: That is when the application finishes reading. The sender is done while a full buffer is still unread.
        verify: near(r * answer / 8 + B, F)
        steps:
          - title: Find how long the buffer takes to fill
            text: |
              In each millisecond, @{R / 8} kB arrives and @{r / 8} kB is read.
              $$\frac{@{B}}{@{R / 8} - @{r / 8}} = @{t}\ \text{ms}$$
          - title: Find what is still unsent
            text: |
              By then $@{R / 8} \times @{t} = @{D}$ kB has gone, which leaves @{F - D} kB.
          - title: Send the rest at the reader's pace
            text: |
              The window now opens only as fast as the application makes room.
              $$@{t} + \frac{@{F - D}}{@{r / 8}} = @{t + 8 * (F - D) / r}\ \text{ms}$$
        takeaway: Once the receive buffer is full, TCP runs at the speed of the reading application.
      - id: estimate-catches-up
        title: How fast an estimate catches up
        skill: 3
        kind: chain
        variants:
          - {a: 40, b: 120, g: 100}
          - {a: 60, b: 160, g: 110}
          - {a: 20, b: 120, g: 110}
        let:
          n: log((b - g) / (b - a)) / log(7 / 8)
        prompt: |
          After a change of route, a connection's RTT samples jump as shown and stay there. The smoothed RTT had settled at the old value, and gives each new sample a weight of 1/8. How many samples at the new value does it take to pass @{g} ms?
        figures:
          - alt: The samples are steady at @{a} ms, and then jump to a steady @{b} ms.
            plot: |
              x 0..10 "Time" bare
              y 0..180 "Sample RTT (ms)" step=20
              line 0,@{a} 3,@{a} 3,@{b} 10,@{b}
        number:
          answer: ceil(n)
          slips:
            - value: ceil(8 * (g - a) / (b - a))
              why: That moves by an eighth of the original gap each time, but the steps shrink with the gap.
            - value: floor(n)
              why: That rounds down, which leaves the estimate just short of @{g} ms.
        run:
          python: |
            s, n = @{a}, 0
            while s <= @{g}:
                s += (@{b} - s) / 8
                n += 1
            print(n)
        steps:
          - title: See what one sample does to the gap
            text: |
              The estimate starts $@{b} - @{a} = @{b - a}$ ms too low. Each sample removes an eighth of the gap and leaves seven eighths.
          - title: State the goal as a gap
            text: |
              Passing @{g} ms means a gap below @{b - g} ms.
              $$@{b - a}\left(\tfrac78\right)^n < @{b - g}$$
          - title: Solve for the number of samples
            text: |
              Logarithms give the crossing point.
              $$\frac{\ln(@{(b - g) / (b - a)})}{\ln(0.875)} \approx @{fix(n, 1)}$$
              The next whole number is @{ceil(n)}.
        takeaway: A smoothed estimate closes a fixed fraction of its remaining error with each sample.
  - id: congestion-control
    title: Congestion Control
    cards:
      - title: Double, then creep
        text: |
          A sender limits its data in flight to a **congestion window**, counted here in segments. It sends one window in each round trip, or **round**.

          In **slow start**, the window doubles each round, but stops at the **threshold**. From there, **congestion avoidance** adds one segment each round.

          With a threshold of 6, the windows are 1, 2, 4, 6, 7 and 8. Those six rounds carry 28 segments in all.
      - title: Two signs of loss
        text: |
          After any loss, TCP Reno sets the threshold to **half of the window at the loss**.

          **Three duplicate ACKs** show that later segments are still getting through. In the simple model used here, the next round starts at the new threshold.

          A **timeout** suggests that little is getting through. The window drops to 1, and slow start begins again.

          A loss at a window of 10 is followed by 5, 6, 7 in the first case, and by 1, 2, 4, 5, 6 in the second.
    problems:
      - id: window-in-a-round
        title: The window some rounds later
        skill: 5
        variants:
          - {T: 16, n: 9}
          - {T: 8, n: 10}
          - {T: 32, n: 8}
        let:
          k: round(log2(T)) + 1
        prompt: |
          A TCP Reno sender has a congestion window of 1 segment in round 1, and a slow start threshold of @{T} segments. Every segment is acknowledged and nothing is lost. What is its window in round @{n}?
        number:
          answer: T + n - k
          unit: segments
          slips:
            - value: 2^(n - 1)
              why: That goes on doubling past the threshold.
            - value: T + n - k + 1
              why: That is the window after round @{n} has been acknowledged, which is used in the next round.
        verify: 'answer == iterate(f(w) = w < T ? 2 * w : w + 1, 1, n - 1)'
        steps:
          - title: Follow slow start to its end
            text: |
              The windows are @{2 .^ (0:(k - 1))}, so the threshold is reached in round @{k}.
          - title: Count the rounds that remain
            text: |
              There are $@{n} - @{k} = @{n - k}$ more, all in congestion avoidance.
          - title: Grow the window through them
            text: |
              Each adds one segment, which gives $@{T} + @{n - k} = @{T + n - k}$.
        takeaway: The congestion window doubles up to the threshold, and then grows by one segment a round.
      - id: read-the-drop
        title: What a drop in the window shows
        skill: 6
        variants:
          - {w: [6, 7, 8], key: dup6}
          - {w: [1, 2, 4], key: time6}
        prompt: |
          The graph shows a TCP Reno sender's congestion window. How did it detect the loss in round 8, and what is its slow start threshold afterward?
        figures:
          - alt: In rounds 1 to 11, the window is 1, 2, 4, 8, 9, 10, 11, 12, @{w[1]}, @{w[2]} and @{w[3]} segments.
            plot: |
              x 0..12 "Round" step=1
              y 0..14 "Window (segments)" step=2
              line 1,1 2,2 3,4 4,8 8,12 9,@{w[1]} 10,@{w[2]} 11,@{w[3]} blue thin
              scatter 1,1 2,2 3,4 4,8 5,9 6,10 7,11 8,12 9,@{w[1]} 10,@{w[2]} 11,@{w[3]} blue
        choice:
          pick: key
          options:
            - id: dup6
              text: Duplicate ACKs, threshold 6
              why: Duplicate ACKs would only halve the window, but it fell all the way to 1.
            - id: time6
              text: A timeout, threshold 6
              why: A timeout would send the window back to 1, but it only halved.
            - id: dup4
              text: Duplicate ACKs, threshold 4
              why: That halves the old threshold of 8. It is the window at the loss that is halved.
            - id: time8
              text: A timeout, threshold 8
              why: That keeps the original threshold, but every loss sets a new one.
        verify: 'answer == (w[1] == 1 ? "time6" : "dup6")'
        steps:
          - title: Read the window on both sides of the drop
            text: |
              It is 12 in round 8, and @{w[1]} in round 9.
          - title: Match the drop to a signal
            text: |
              @{w[1] == 1 ? "Starting again from 1, and doubling, is the response to a timeout" : "Halving, and then adding one a round, is the response to three duplicate ACKs"}.
          - title: Set the new threshold
            text: |
              Either signal makes it half of the window at the loss, $12/2 = 6$.
        takeaway: A fall to one segment marks a timeout, and a fall to half marks duplicate ACKs.
      - id: rounds-for-a-file
        title: Rounds to send a short file
        skill: 5
        kind: chain
        variants:
          - {F: 78, T: 8, w: [1, 2, 4, 8, 9, 10, 11, 12]}
          - {F: 135, T: 16, w: [1, 2, 4, 8, 16, 17, 18, 19, 20]}
          - {F: 51, T: 4, w: [1, 2, 4, 5, 6, 7, 8, 9]}
        let:
          N: F / 1.5
          n: count(w)
        prompt: |
          A TCP Reno sender has @{F} kB to send, in segments that each hold 1.5 kB. Its window starts at 1 segment, and its slow start threshold is @{T} segments. It sends one window in each round, and nothing is lost. How many rounds does the data take?
        number:
          answer: n
          unit: rounds
          slips:
            - value: ceil(log2(N + 1))
              why: That doubles the window in every round, ignoring the threshold.
            - value: n - 1
              why: Those rounds carry only @{sum(w) - w[n]} of the @{N} segments.
        run:
          python: |
            left, w, n = @{F} * 1000, 1, 0
            while left > 0:
                left -= w * 1500
                w = 2 * w if w < @{T} else w + 1
                n += 1
            print(n)
        steps:
          - title: Count the segments
            text: |
              The window is measured in segments, and the file makes $@{F}/1.5 = @{N}$.
          - title: List the windows
            text: |
              They double up to @{T} and then grow by one, giving @{w}.
          - title: Add them until the file is covered
            text: |
              The running totals are @{cumsum(w)}. The first to reach @{N} is in round @{n}.
        takeaway: The time for a short transfer depends on the sum of the windows, and not on the last one.
      - id: climb-back-after-timeout
        title: Climbing back after a loss
        skill: 6
        kind: chain
        variants:
          - {W: 20, s: [1, 2, 4, 8, 10]}
          - {W: 12, s: [1, 2, 4, 6]}
          - {W: 24, s: [1, 2, 4, 8, 12]}
        let:
          k: 5 + count(s)
        prompt: |
          The graph shows a TCP Reno sender's window up to round 6. Nothing more is lost, and slow start never takes the window past the threshold. In which round does the window get back to its value in round 5?
        figures:
          - alt: The window climbs by one a round from @{W - 4} in round 1 to @{W} in round 5, and is 1 in round 6.
            plot: |
              x 0..7 "Round" step=1
              y 0..28 "Window (segments)" step=4
              line 1,@{W - 4} 5,@{W} 6,1 blue thin
              scatter 1,@{W - 4} 2,@{W - 3} 3,@{W - 2} 4,@{W - 1} 5,@{W} 6,1 blue
        number:
          answer: k + W / 2
          slips:
            - value: 6 + ceil(log2(W))
              why: That doubles all the way, but slow start ends at half of the old window.
            - value: 6 + W / 2
              why: That restarts at half of the window, as after duplicate ACKs. The graph shows a fall to 1.
            - value: 5 + W
              why: That adds one a round from the start, leaving out slow start.
        run:
          python: |
            w, n, limit = 1, 6, @{W} // 2
            while w < @{W}:
                w = min(2 * w, limit) if w < limit else w + 1
                n += 1
            print(n)
        steps:
          - title: Work out the sender's state after the drop
            text: |
              A fall from @{W} to 1 is a timeout, which sets the threshold to $@{W}/2 = @{W / 2}$.
          - title: Run slow start
            text: |
              From round 6, the windows are @{s}. The threshold is reached in round @{k}.
          - title: Run congestion avoidance
            text: |
              The other @{W / 2} segments come one a round, so the window is back in round $@{k} + @{W / 2} = @{k + W / 2}$.
        takeaway: After a timeout, the first half of the window returns quickly and the second half slowly.
      - id: sawtooth-throughput
        title: The throughput of a sawtooth
        skill: 5
        kind: chain
        variants:
          - {W: 40, T: 50}
          - {W: 80, T: 40}
          - {W: 24, T: 60}
        prompt: |
          In a long TCP Reno transfer, three duplicate ACKs arrive each time that the window reaches @{W} segments. Each segment holds 1250 bytes, and the RTT stays at @{T} ms. Ignoring the repeated segments and the time to recover them, what is the average throughput?
        number:
          answer: 7.5 * W / T
          decimals: 1
          unit: Mb/s
          slips:
            - value: 10 * W / T
              why: That holds the window at its peak, which it only touches before halving.
            - value: 5 * W / T
              why: That averages the window from zero, but it never falls below half of its peak.
        verify: near(answer * 1e6, sumOf("x * 1250 * 8", W / 2, W) / ((W / 2 + 1) * T / 1000))
        steps:
          - title: Describe one cycle of the window
            text: |
              It halves to @{W / 2}, and climbs by one each round until it is @{W} again.
          - title: Find its average
            text: |
              The climb is steady, so the mean is midway.
              $$\frac{@{W / 2} + @{W}}{2} = @{0.75 * W}$$
          - title: Send that much in each round trip
            text: |
              A segment is 10 kilobits, and kilobits per millisecond are Mb/s.
              $$\frac{@{0.75 * W} \times 10}{@{T}} = @{7.5 * W / T}$$
        takeaway: A Reno sawtooth averages three quarters of its peak rate.
