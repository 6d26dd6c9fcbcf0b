skills:
  - Read bits from NRZ, NRZI and Manchester signals
  - Find a channel's capacity from its bandwidth and noise
  - Work out a link budget in decibels
  - Find hidden and exposed terminals from radio ranges
  - Follow the frames and waits of a Wi-Fi transmission
  - Trace a handover between base stations
lessons:
  - id: bits-as-signals
    title: Bits as Signals
    cards:
      - title: Three ways to draw a bit
        text: |
          **NRZ** holds the signal high for a 1 and low for a 0. A long run of equal bits has no edges, so the receiver's clock can drift. **NRZI** changes level at the start of a 1, and holds its level for a 0.

          **Manchester** coding has an edge in the **middle** of every bit. In Ethernet's version, rising means 1 and falling means 0. Edges between bits only get the level ready. This keeps the clocks in step, but needs two symbols for each bit. The signal here carries 1, 1, 0.
        figures:
          - alt: A Manchester signal rises in the middle of the first bit, rises in the middle of the second, and falls in the middle of the third.
            plot: |
              x 0..3 "Time (bits)" step=1
              y 0..3 hidden
              axes height=70
              line 0,1 0.5,1 0.5,2 1,2 1,1 1.5,1 1.5,2 2.5,2 2.5,1 3,1 thick
      - title: Two limits on the bit rate
        text: |
          A channel of bandwidth $B$ hertz carries at most $2B$ symbols a second. With $M$ signal levels, **Nyquist's** limit is
          $$R = 2B\log_2 M$$
          Noise limits how many levels can be told apart. For any coding, **Shannon's** capacity is
          $$C = B\log_2(1 + \text{SNR})$$
          The signal-to-noise ratio (SNR) here is a plain ratio of powers, and $x$ decibels (dB) means a ratio of $10^{x/10}$. A channel of 1 MHz with an SNR of 7 has a capacity of 3 Mb/s.
    problems:
      - id: read-manchester
        title: Reading a Manchester signal
        skill: 1
        variants:
          - {b: [1, 0, 0, 1, 1]}
          - {b: [0, 1, 1, 1, 0]}
          - {b: [1, 0, 1, 0, 0]}
        let:
          v: b * [16, 8, 4, 2, 1]
        prompt: |
          This Manchester signal carries five bits, with a rising edge for 1 and a falling edge for 0. Bits start at whole-number times. What are they?
        figures:
          - alt: 'In half-bit steps, with 1 for high, the levels are @{1 - b[1]}, @{b[1]}, @{1 - b[2]}, @{b[2]}, @{1 - b[3]}, @{b[3]}, @{1 - b[4]}, @{b[4]}, @{1 - b[5]}, @{b[5]}.'
            plot: |
              x 0..5 "Time (bits)" step=1
              y 0..3 hidden
              axes height=100
              line 0,@{2 - b[1]} 0.5,@{2 - b[1]} 0.5,@{1 + b[1]} 1,@{1 + b[1]} 1,@{2 - b[2]} 1.5,@{2 - b[2]} 1.5,@{1 + b[2]} 2,@{1 + b[2]} 2,@{2 - b[3]} 2.5,@{2 - b[3]} 2.5,@{1 + b[3]} 3,@{1 + b[3]} 3,@{2 - b[4]} 3.5,@{2 - b[4]} 3.5,@{1 + b[4]} 4,@{1 + b[4]} 4,@{2 - b[5]} 4.5,@{2 - b[5]} 4.5,@{1 + b[5]} 5,@{1 + b[5]} thick
        choice:
          show: '`@{bin(it, 5)}`'
          right: {value: v}
          wrong:
            - value: 31 - v
              why: That reads the level in the first half of each bit, which is the opposite of the bit.
            - value: 15 - bitAnd(bitXor(v, floor(v / 2)), 15)
              why: That writes a 1 for each edge at the start of a bit, but those edges carry no data.
            - value: '31'
              why: That counts every mid-bit edge as a 1. All bits have one, and its direction gives the value.
        verify: 'answer == iterate(f(n, k) = 2 * n + (1 + b[k] > 2 - b[k] ? 1 : 0), 0, 5)'
        steps:
          - title: Find the edges that carry data
            text: |
              They are in the middle of each bit, at times 0.5, 1.5 and so on. An edge at a whole-number time only separates two equal bits.
          - title: Note the direction of each
            text: |
              The signal goes @{b[1] ? "up" : "down"}, @{b[2] ? "up" : "down"}, @{b[3] ? "up" : "down"}, @{b[4] ? "up" : "down"} and @{b[5] ? "up" : "down"}.
          - title: Turn directions into bits
            text: |
              With up as 1 and down as 0, that is `@{bin(v, 5)}`.
        takeaway: In Manchester coding, read only the direction of the edge in the middle of each bit.
      - id: read-nrzi
        title: One signal, two codes
        skill: 1
        variants:
          - {b: [1, 1, 0, 1, 0, 0]}
          - {b: [0, 1, 1, 1, 0, 1]}
          - {b: [1, 0, 0, 1, 1, 0]}
        let:
          v: b * [32, 16, 8, 4, 2, 1]
          r: bitXor(v, floor(v / 2))
        prompt: |
          This signal was low before time 0, and carries six bits in **NRZI**, where a change of level means 1. Bits start at whole-number times. What are they?
        figures:
          - alt: 'With 1 for high, the levels in the six bit times are @{b[1]}, @{b[2]}, @{b[3]}, @{b[4]}, @{b[5]} and @{b[6]}.'
            plot: |
              x 0..6 "Time (bits)" step=1
              y 0..3 hidden
              axes height=100
              line 0,1 0,@{1 + b[1]} 1,@{1 + b[1]} 1,@{1 + b[2]} 2,@{1 + b[2]} 2,@{1 + b[3]} 3,@{1 + b[3]} 3,@{1 + b[4]} 4,@{1 + b[4]} 4,@{1 + b[5]} 5,@{1 + b[5]} 5,@{1 + b[6]} 6,@{1 + b[6]} thick
        choice:
          show: '`@{bin(it, 6)}`'
          right: {value: r}
          wrong:
            - value: v
              why: That reads high as 1 and low as 0, which is plain NRZ.
            - value: 63 - r
              why: That writes a 1 where the level holds, and a 0 where it changes.
            - value: bitAnd(r, v)
              why: That counts only the rising edges, but a fall is a change too.
        verify: 'countOf(f(k) = mod(sum(mod(floor(floor(answer / 2^(6 - k)) ./ [1, 2, 4, 8, 16, 32]), 2)), 2) == b[k], 1, 6) == 6'
        steps:
          - title: Write down the level in each bit time
            text: |
              With 1 for high, the levels are `@{bin(v, 6)}`. In NRZ, these would be the data.
          - title: Line up the level that came before each
            text: |
              The signal started low, so the earlier levels are `@{bin(floor(v / 2), 6)}`.
          - title: Mark where the two differ
            text: |
              Each difference is an edge at the start of a bit, which gives `@{bin(r, 6)}`.
        takeaway: NRZ puts the data in the levels, and NRZI puts it in the changes between them.
      - id: capacity-of-a-channel
        title: The most that a channel can carry
        skill: 2
        variants:
          - {B: 20, d: 20}
          - {B: 5, d: 30}
          - {B: 40, d: 15}
        let:
          s: 10^(d / 10)
        prompt: |
          A radio channel is @{B} MHz wide, with a signal-to-noise ratio of @{d} dB. What is its Shannon capacity?
        number:
          answer: B * log2(1 + s)
          significant: 3
          unit: Mb/s
          slips:
            - value: B * log2(1 + d)
              why: That puts decibels into the formula, which needs a plain ratio of powers.
            - value: B * log10(1 + s)
              why: That uses a base-10 logarithm, but bits call for base 2.
        verify: near(10 * log10(2^(answer / B) - 1), d)
        steps:
          - title: Undo the decibels
            text: |
              Every 10 dB is a factor of ten in power.
              $$10^{@{d}/10} \approx @{sig(s, 4)}$$
          - title: Find the bits that each hertz can carry
            text: |
              This depends only on the ratio.
              $$\log_2(1 + @{sig(s, 4)}) \approx @{fix(log2(1 + s), 3)}$$
          - title: Use the whole bandwidth
            text: |
              Megahertz give megabits per second, so the capacity is $@{B} \times @{fix(log2(1 + s), 3)} \approx @{sig(B * log2(1 + s), 3)}$ Mb/s.
        takeaway: Turn decibels into a plain ratio before using Shannon's formula.
      - id: levels-that-noise-allows
        title: How many levels are worth having
        skill: 2
        kind: chain
        variants:
          - {B: 2, d: 28}
          - {B: 4, d: 22}
          - {B: 3, d: 35}
        let:
          c: log2(1 + 10^(d / 10))
          k: floor(c / 2)
        prompt: |
          A cable has a bandwidth of @{B} MHz and a signal-to-noise ratio of @{d} dB. A modem sends symbols at the Nyquist rate, using a number of levels that is a power of two. What is the most levels that keep its bit rate within the Shannon capacity?
        number:
          answer: 2^k
          slips:
            - value: 2^floor(c)
              why: That sends one symbol a second for each hertz, but the Nyquist rate is two.
            - value: 2^(k + 1)
              why: That rounds the bits in a symbol up, which gives @{2 * B * (k + 1)} Mb/s and exceeds the capacity.
            - value: k
              why: That is the number of bits in a symbol, and not the levels needed to show them.
        verify: 10 * log10(answer^2 - 1) <= d and 10 * log10(4 * answer^2 - 1) > d
        steps:
          - title: Find the limit that the noise sets
            text: |
              The ratio is $10^{@{d / 10}} \approx @{fix(10^(d / 10), 0)}$. In Mb/s,
              $$@{B}\log_2(@{fix(1 + 10^(d / 10), 0)}) \approx @{fix(B * c, 1)}$$
          - title: Share it among the symbols
            text: |
              There are @{2 * B} million symbols a second, so each may carry up to $@{fix(B * c, 1)}/@{2 * B} \approx @{fix(c / 2, 2)}$ bits.
          - title: Turn whole bits into levels
            text: |
              Rounding down gives @{k} bits, which take $2^@{k} = @{2^k}$ levels and carry @{2 * B * k} Mb/s.
        takeaway: Shannon's formula limits the bit rate, and Nyquist's says how many levels that rate takes.
      - id: drifting-clock
        title: A run with no edges
        skill: 1
        kind: chain
        variants:
          - {T: 103}
          - {T: 106}
          - {T: 101.5}
        let:
          g: T - 100
          n: floor(T / (2 * g))
        prompt: |
          An NRZ sender's bits last 100 ns, but the receiver's clock takes them to last @{T} ns. The receiver restarts its clock at each edge, samples @{T / 2} ns later, and then samples every @{T} ns. In a long run of equal bits, how many samples fall in the bit that they were meant for?
        number:
          answer: n
          slips:
            - value: floor(100 / g)
              why: That allows a whole bit of drift, but a sample starts in the middle and has only half a bit to spare.
            - value: n + 1
              why: That sample is the first to land in the following bit.
        verify: answer == countOf(f(k) = ceil((T / 2 + (k - 1) * T) / 100) == k, 1, 200)
        steps:
          - title: Find the first sample's margin
            text: |
              It comes $100 - @{T / 2} = @{100 - T / 2}$ ns before the end of the first bit.
          - title: See how fast the margin is used up
            text: |
              With no edge to reset the clock, each later sample slips by another @{g} ns.
              $$\lfloor @{100 - T / 2}/@{g} \rfloor = @{n - 1}$$
          - title: Count the good samples
            text: |
              The first and @{n - 1} more make @{n}. The next comes at @{(n + 0.5) * T} ns, just after its bit has ended at @{100 * (n + 1)} ns.
        takeaway: NRZ fails once clock drift adds up to half a bit, so line codes limit the length of a run.
  - id: radio-range
    title: Radio Range
    cards:
      - title: Decibels turn products into sums
        text: |
          A gain of 10 dB multiplies power by 10, and 3 dB about doubles it. A power in **dBm** is compared with 1 mW, so it is $10\log_{10}$ of the milliwatts.

          A **link budget** starts from the power sent, adds both antenna gains and subtracts every loss. Sending 10 dBm with gains of 2 dB at each end and a path loss of 80 dB delivers −66 dBm. The **margin** is how far this lies above the receiver's **sensitivity**.

          If power falls as $1/d^n$, each tenfold increase in distance adds $10n$ dB of loss. In free space, $n = 2$.
      - title: Collisions happen at the receiver
        text: |
          A radio listens before it sends, but it hears only what is near **itself**.

          A **hidden** terminal is out of the sender's range but within the receiver's. It hears silence, sends, and ruins the frame. Here Z is hidden from X.

          An **exposed** terminal hears the sender, but is out of the receiver's range. It holds back, although it could safely send to a station that the first sender does not reach.
        figures:
          - alt: Y lies between X and Z. The ranges of X and Z both cover Y, but neither covers the other.
            diagram: |
              circle 0,0 2.6 blue dashed
              circle 4,0 2.6 orange dashed
              point 0,0 "X" below
              point 2,0 "Y" below
              point 4,0 "Z" below
              height 130
    problems:
      - id: power-at-the-receiver
        title: Power at the far end
        skill: 3
        variants:
          - {P: 100, a: 12, b: 6, L: 104, c: 2}
          - {P: 1000, a: 15, b: 3, L: 125, c: 1}
          - {P: 1, a: 8, b: 5, L: 90, c: 3}
        let:
          p: round(10 * log10(P))
        prompt: |
          A radio sends @{P} mW. The two antennas have gains of @{a} dB and @{b} dB, the path loses @{L} dB, and the cable at **each** end loses @{c} dB. What power reaches the receiver, in dBm?
        number:
          answer: p + a + b - L - 2 * c
          unit: dBm
          slips:
            - value: P + a + b - L - 2 * c
              why: That adds decibels to milliwatts. The power must be in dBm first.
            - value: p + a + b - L - c
              why: That counts only one of the two cables.
        verify: near(1e9 * 10^(answer / 10), 1e9 * P * 10^(a / 10) * 10^(b / 10) / 10^(L / 10) / (10^(c / 10))^2)
        steps:
          - title: Put the power on the decibel scale
            text: |
              Compared with 1 mW, it is $10\log_{10}(@{P}) = @{p}$ dBm.
          - title: Total the gains and the losses
            text: |
              The antennas add $@{a} + @{b} = @{a + b}$ dB. The path and cables take $@{L} + 2 \times @{c} = @{L + 2 * c}$ dB.
          - title: Combine them
            text: |
              Factors of power add in decibels. In dBm,
              $$@{p} + @{a + b} - @{L + 2 * c} = @{p + a + b - L - 2 * c}$$
        takeaway: Convert the power to dBm, and then add gains and subtract losses.
      - id: roles-along-a-line
        title: Four bystanders to one frame
        skill: 4
        prompt: |
          Every radio can be heard, and can interfere, up to 100 m away. A is sending to B. Match each of the other stations to its situation.
        figures:
          - alt: Along a line, P is at 0 m, Q at 80 m, A at 160 m, R at 200 m, B at 240 m and S at 320 m.
            plot: |
              x 0..320 "Position (m)" step=40
              y 0..2 hidden
              axes height=70
              point 0,0.7 "P" above
              point 80,0.7 "Q" above
              point 160,0.7 "A" blue above
              point 200,0.7 "R" above
              point 240,0.7 "B" blue above
              point 320,0.7 "S" above
        match:
          - left: Station P
            right: Hears nothing, and cannot harm B
            why: It is 160 m from A and 240 m from B.
          - left: Station Q
            right: Is an exposed terminal
            why: It hears A from 80 m away, but at 160 m it could not disturb B.
          - left: Station R
            right: Holds back, and needs to
            why: It is 40 m from both, so it hears A and would also disturb B.
          - left: Station S
            right: Is a hidden terminal
            why: It is 160 m from A and hears silence, but is only 80 m from B.
        run:
          python: |
            names = ["Hears nothing, and cannot harm B", "Is an exposed terminal", "Is a hidden terminal", "Holds back, and needs to"]
            for x in [0, 80, 200, 320]:
                print(names[(abs(x - 160) <= 100) + 2 * (abs(x - 240) <= 100)])
        steps:
          - title: Find who hears the sender
            text: |
              A reaches from 60 m to 260 m, so Q and R sense a busy channel.
          - title: Find who could disturb the receiver
            text: |
              B hears anything from 140 m to 340 m, which includes R and S.
          - title: Look for stations that are on just one list
            text: |
              Q waits although it is harmless, so it is exposed. S is harmful but does not wait, so it is hidden.
        takeaway: Carrier sensing tests the area around the sender, while collisions depend on the area around the receiver.
      - id: two-frames-at-once
        title: Two frames at the same moment
        skill: 4
        variants:
          - {s: A, r: B, t: C, u: D, key: second, one: 'B is next to the other sender, C, so it hears both frames at once', two: 'D is out of range of A, so it hears only C'}
          - {s: B, r: A, t: C, u: D, key: both, one: 'A is out of range of C, so it hears only B', two: 'D is out of range of B, so it hears only C'}
          - {s: B, r: A, t: D, u: C, key: first, one: 'A is out of range of D, so it hears only B', two: 'C is next to the other sender, B, so it hears both frames at once'}
        prompt: |
          Lines join the stations that can hear each other. At the same moment, @{s} sends to @{r} and @{t} sends to @{u}. A station that hears two frames at once gets neither. Which frames are received?
        figures:
          - alt: A, B, C and D form a chain, in which each hears only its neighbors.
            graph: |
              graph {
                rankdir=LR
                A -- B -- C -- D
              }
        choice:
          pick: key
          options:
            - id: both
              text: Both of the frames
              why: The frames have different receivers, but one of those is within range of both senders.
            - id: first
              text: Only the frame to @{r}
              why: The frame to @{u} gets through, since @{u} cannot hear @{s}.
            - id: second
              text: Only the frame to @{u}
              why: The frame to @{r} is safe, because @{t} is out of its range.
            - id: none
              text: Neither of the frames
              why: Overlapping in time is not enough. A frame is lost only where its own receiver hears both.
        run:
          python: |
            def clear(r, other):
                return abs(ord(r) - ord(other)) > 1
            print(["none", "first", "second", "both"][clear("@{r}", "@{t}") + 2 * clear("@{u}", "@{s}")])
        steps:
          - title: Listen at the receiver of one frame
            text: |
              @{one}.
          - title: Listen at the other receiver
            text: |
              @{two}.
          - title: Compare with what the senders could sense
            text: |
              @{key == "both" ? "Both frames arrive, yet the senders hear each other and would normally take turns. They are exposed terminals" : "One frame is lost, yet the senders cannot hear each other, so listening first would not have helped. This is the hidden terminal problem"}.
        takeaway: Judge each frame by what its own receiver hears.
      - id: reach-of-a-link
        title: How far a link can reach
        skill: 3
        kind: chain
        variants:
          - {P: 20, S: -82, M: 8, n: 3}
          - {P: 15, S: -75, M: 5, n: 2.5}
          - {P: 18, S: -90, M: 12, n: 4}
        let:
          L: P - S - M
          k: (L - 40) / (10 * n)
        prompt: |
          An access point sends @{P} dBm, and the antennas add no gain. The path loses 40 dB in the first meter, and beyond that the power falls as $1/d^{@{n}}$. A receiver needs @{S} dBm, plus a margin of @{M} dB for fading. What is the greatest distance that keeps this margin?
        number:
          answer: 10^k
          decimals: 0
          unit: m
          slips:
            - value: 10^((L + M - 40) / (10 * n))
              why: That lets the signal fall right to the sensitivity, with no margin.
            - value: 10^((L - 40) / 20)
              why: That uses the free-space loss of 20 dB for each tenfold distance, but here it is @{10 * n} dB.
        verify: near(P - 40 + 10 * log10(1 / answer^n), S + M)
        steps:
          - title: Find the loss that the link can afford
            text: |
              With the margin, the signal must arrive at @{S + M} dBm. The path may take $@{P} - (@{S + M}) = @{L}$ dB.
          - title: Spend what is left after the first meter
            text: |
              Each tenfold increase in distance costs @{10 * n} dB.
              $$\log_{10} d = \frac{@{L} - 40}{@{10 * n}} = @{k}$$
          - title: Undo the logarithm
            text: |
              Starting from 1 m, the distance can grow to $10^{@{k}} \approx @{fix(10^k, 0)}$ m.
        takeaway: Range comes from the spare decibels and the loss for each tenfold step in distance.
      - id: hidden-pairs
        title: Hidden pairs around an access point
        skill: 4
        kind: chain
        variants:
          - {d: [40, 20, 40, 40]}
          - {d: [20, 20, 40, 20]}
          - {d: [40, 40, 20, 20]}
        let:
          g: '[hypot(d[1], d[2]), hypot(d[2], d[3]), hypot(d[3], d[4]), hypot(d[4], d[1]), d[1] + d[3], d[2] + d[4]]'
          n: count(filter(g, "x > 50"))
        prompt: |
          Four laptops send to the access point AP. Every radio can be heard up to 50 m away. How many **pairs** of laptops are hidden from each other?
        figures:
          - alt: P is @{d[1]} m east of the access point, Q is @{d[2]} m north, R is @{d[3]} m west and S is @{d[4]} m south.
            plot: |
              x 0..120 "East (m)" step=20
              y 0..120 "North (m)" step=20
              axes equal
              point 60,60 "AP" orange above-right
              point @{60 + d[1]},60 "P" blue above-right
              point 60,@{60 + d[2]} "Q" blue above-right
              point @{60 - d[3]},60 "R" blue above-right
              point 60,@{60 - d[4]} "S" blue above-right
        number:
          answer: n
          slips:
            - value: '0'
              why: Every laptop can hear the access point, but that does not let them hear each other.
            - value: 2 * n
              why: That counts each pair twice, once from each end.
        run:
          python: |
            from itertools import combinations
            pts = [r * 1j ** k for k, r in enumerate(@{d})]
            print(sum(abs(a - b) > 50 for a, b in combinations(pts, 2)))
        steps:
          - title: State the test for a hidden pair
            text: |
              All four laptops reach the access point, so two are hidden whenever they are over 50 m from each other.
          - title: Measure all six pairs
            text: |
              Add the distances for opposite laptops, and use Pythagoras for the rest.

              | Pair | Meters | Pair | Meters |
              |---|---|---|---|
              | PQ | @{fix(g[1], 0)} | SP | @{fix(g[4], 0)} |
              | QR | @{fix(g[2], 0)} | PR | @{g[5]} |
              | RS | @{fix(g[3], 0)} | QS | @{g[6]} |
          - title: Count those out of range
            text: |
              The distance is over 50 m for @{plural(n, "pair")}, whose frames can collide at the access point unheard.
        takeaway: Stations that all reach one access point may still be out of range of each other.
  - id: wifi-and-handover
    title: Wi-Fi and Handover
    cards:
      - title: Avoiding what cannot be detected
        text: |
          A Wi-Fi station waits until the channel has been idle for a gap called **DIFS**, and then counts down a random **backoff** of idle slots. If another station sends first, the count freezes, and resumes after the next DIFS. At zero, the station sends.

          The receiver returns an **ACK** after a shorter gap, **SIFS**, so nobody can cut in.

          A sender may first reserve the channel with a request to send (**RTS**). The receiver's clear to send (**CTS**) silences hidden terminals. The CTS, the data and the ACK each follow a SIFS.
      - title: Changing cells
        text: |
          A phone reports the signal strengths that it measures. Its serving base station, the **source**, asks a better **target** to reserve resources. Once the target agrees, the source tells the phone to switch. The source forwards any data that still reaches it. When the phone has joined, the target asks the core network to redirect the traffic.

          To avoid bouncing between cells, the target must be stronger by a **hysteresis** margin, often for a set time. With a margin of 3 dB and a source at −90 dBm, the target must exceed −87 dBm.
    problems:
      - id: reserved-exchange
        title: One frame with a reservation
        skill: 5
        kind: recall
        prompt: |
          A Wi-Fi station has a long frame ready, and uses RTS and CTS. The channel has just stopped being busy, and nobody interrupts. Order the stages of the transmission.
        order:
          - text: The channel stays idle for DIFS
            why: This longer gap lets any reply to the previous frame go ahead.
          - text: The backoff counts down to zero
            why: Slots are counted only once the DIFS has passed.
          - text: The station sends an RTS
            why: Winning the backoff gives it the right to ask.
          - text: The access point sends a CTS
            why: It answers the request, and warns stations that could not hear it.
          - text: The station sends its data
            why: The channel is now reserved around both ends.
          - text: The access point sends an ACK
            why: The sender cannot hear collisions, so it needs to be told that the data arrived.
        steps:
          - title: Win the channel
            text: |
              All waiting stations see it go idle together, so each waits DIFS and then a random backoff to spread them out.
          - title: Reserve it at both ends
            text: |
              The RTS silences the sender's neighbors, and the CTS silences the receiver's.
          - title: Use the reservation
            text: |
              The data and its ACK follow, each after only a SIFS.
        takeaway: Wi-Fi contends once, and then holds the channel through RTS, CTS, data and ACK.
      - id: steps-of-a-handover
        title: A call moves to the next cell
        skill: 6
        prompt: |
          A moving phone is handed from a source base station to a target, which talk to each other directly. Order the steps.
        order:
          - text: The phone reports a stronger cell
            why: Only the phone can measure how well it hears each station.
          - text: The source asks the target for room
            why: The report tells the source which station to ask.
          - text: The source tells the phone to switch
            why: The command carries the resources that the target has granted.
          - text: The phone joins the target
            why: It leaves its old channel only when it is told to.
          - text: The core sends traffic straight to the target
            why: The target asks for the new path once the phone has arrived.
        steps:
          - title: Find who has the evidence and who decides
            text: |
              The phone measures the signals, and the source acts on its report.
          - title: Prepare before breaking the old link
            text: |
              The target could be full, so the source gets its agreement before it commands the phone to move.
          - title: Tidy up the path
            text: |
              The source forwards data in the meantime, so the core need not change its route until the move has succeeded.
        takeaway: A handover prepares the new cell, moves the phone, and only then reroutes the traffic.
      - id: airtime-of-a-frame
        title: The real speed of a Wi-Fi link
        skill: 5
        kind: chain
        variants:
          - {R: 48, b: 8}
          - {R: 24, b: 6}
          - {R: 120, b: 7}
        let:
          t: 12000 / R
          T: 34 + 9 * b + 20 + t + 16 + 28
        prompt: |
          A lone Wi-Fi station sends frames of 12,000 bits at @{R} Mb/s, one after another, with no RTS or losses. Its backoff averages @{b} slots. What throughput does it get?

          | Item | Time |
          |---|---|
          | Slot | 9 µs |
          | SIFS | 16 µs |
          | DIFS | 34 µs |
          | Preamble before the data | 20 µs |
          | Whole ACK | 28 µs |
        number:
          answer: 12000 / T
          decimals: 1
          unit: Mb/s
          slips:
            - value: 12000 / (T - 9 * b)
              why: That skips the backoff, which even a lone station makes between its frames.
            - value: 12000 / (T - 44)
              why: That starts the next DIFS right after the data, leaving out the SIFS and the ACK.
        verify: near(answer / R + answer / 12000 * (9 * b + 98), 1)
        steps:
          - title: Time the bits themselves
            text: |
              A rate in Mb/s is bits per microsecond, so they take $12{,}000/@{R} = @{t}$ µs.
          - title: Add up the rest of one cycle
            text: |
              Before the data come DIFS, backoff and preamble, for $34 + @{9 * b} + 20 = @{54 + 9 * b}$ µs. After it come SIFS and the ACK, for $16 + 28 = 44$ µs.
          - title: Spread one frame over the cycle
            text: |
              In Mb/s, the station gets
              $$\frac{12{,}000}{@{54 + 9 * b} + @{t} + 44} \approx @{fix(12000 / T, 1)}$$
        takeaway: Wi-Fi's waits do not shrink with the bit rate, so they cost a faster link a larger share.
      - id: frozen-backoff
        title: The station that loses the draw
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 8, F: 300}
          - {a: 5, b: 12, F: 200}
          - {a: 6, b: 10, F: 500}
        let:
          u: 34 + 9 * a + F + 44
        prompt: |
          Two Wi-Fi stations in range of each other have one frame each when the channel goes idle at time 0. A has a backoff of @{a} slots, and B has @{b}. A data frame lasts @{F} µs and an ACK 28 µs, with no RTS. A slot is 9 µs, SIFS is 16 µs and DIFS is 34 µs. When does **B** start to send?
        number:
          answer: u + 34 + 9 * (b - a)
          unit: µs
          slips:
            - value: u + 34 + 9 * b
              why: That restarts B's count, but it keeps the @{a} slots that it has already counted.
            - value: u + 9 * (b - a)
              why: That resumes the count as soon as the ACK ends, without another DIFS.
        run:
          python: |
            start = 34 + 9 * @{a}
            busy = set(range(start, start + @{F})) | set(range(start + @{F} + 16, start + @{F} + 44))
            t, idle, left = 0, 0, @{b}
            while left:
                idle = 0 if t in busy else idle + 1
                t += 1
                if idle > 34 and (idle - 34) % 9 == 0:
                    left -= 1
            print(t)
        steps:
          - title: Count down together until one station wins
            text: |
              A starts at $34 + @{a} \times 9 = @{34 + 9 * a}$ µs. B freezes with $@{b} - @{a} = @{b - a}$ slots left.
          - title: Let that exchange finish
            text: |
              The SIFS is too short for B to resume, so it waits through the data, the gap and the ACK. In microseconds,
              $$@{34 + 9 * a} + @{F} + 16 + 28 = @{u}$$
          - title: Resume the frozen count
            text: |
              B needs a new DIFS and then its remaining slots.
              $$@{u} + 34 + @{b - a} \times 9 = @{u + 34 + 9 * (b - a)}$$
        takeaway: A station that loses the contention keeps its remaining backoff for the next one.
      - id: moment-of-handover
        title: When a handover is triggered
        skill: 6
        kind: chain
        variants:
          - {a: -90, b: -70, H: 5, w: 1}
          - {a: -100, b: -70, H: 3, w: 0.5}
          - {a: -90, b: -80, H: 4, w: 1.5}
        let:
          f: (-70 - a) / 20
          r: (b + 100) / 20
        prompt: |
          The graph shows the signals at a phone on a train. A handover is triggered once the target has been at least @{H} dB stronger than the source for @{w} s. At what time is it triggered?
        figures:
          - alt: Over 20 s, the source falls in a straight line from -70 to @{a} dBm, and the target rises in a straight line from -100 to @{b} dBm.
            plot: |
              x 0..20 "Time (s)" step=5
              y -110..-60 "Signal (dBm)" step=10
              line 0,-70 20,@{a} "Source" at=3 above
              line 0,-100 20,@{b} "Target" dashed at=3 below
        number:
          answer: (30 + H) / (f + r) + w
          decimals: 1
          unit: s
          slips:
            - value: 30 / (f + r) + w
              why: That starts the timer when the signals are equal, leaving out the margin.
            - value: (30 + H) / (f + r)
              why: That is when the margin is first met. It must then hold for @{w} s.
            - value: 30 / (f + r) + H / r + w
              why: That builds the margin from the target's rise alone, but the source is fading too.
        verify: t = (answer - w) / 20; near((-100 * (1 - t) + b * t) - (-70 * (1 - t) + a * t), H)
        steps:
          - title: Find how fast the target gains on the source
            text: |
              In 20 s, the source falls by @{20 * f} dB and the target rises by @{20 * r} dB. In dB per second,
              $$\frac{@{20 * f} + @{20 * r}}{20} = @{f + r}$$
          - title: Find when it leads by the margin
            text: |
              It starts 30 dB behind, and must get @{H} dB ahead.
              $$\frac{30 + @{H}}{@{f + r}} = @{(30 + H) / (f + r)}\ \text{s}$$
          - title: Wait out the timer
            text: |
              The lead only grows, so the trigger comes at $@{(30 + H) / (f + r)} + @{w} = @{(30 + H) / (f + r) + w}$ s.
        takeaway: A margin and a timer put a handover later than the point where the two signals cross.
