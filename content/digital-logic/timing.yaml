skills:
  - Find noise margins and fan-out from a data sheet
  - Find the slowest and fastest paths through gates
  - Find a static hazard and remove it
  - Work out how fast a circuit can be clocked
  - Check hold time when clocks are skewed
  - Estimate how synchronizer stages cut the failure rate
lessons:
  - id: levels-and-delays
    title: Levels and Delays
    cards:
      - title: Room for noise
        text: |
          A gate promises to output at least $V_{OH}$ for a 1 and at most $V_{OL}$ for a 0. An input reads anything from $V_{IH}$ up as 1, and anything up to $V_{IL}$ as 0. The gaps between the driver's promise and the receiver's need are the **noise margins**.
          $$\begin{aligned} NM_H &= V_{OH} - V_{IH} \\ NM_L &= V_{IL} - V_{OL} \end{aligned}$$
          Here they are 0.8 V and 0.6 V. If either is negative, the connection is not guaranteed to work even without noise.
        figures:
          - alt: The driver outputs a 1 above 2.8 V and a 0 below 0.4 V. The receiver reads a 1 above 2.0 V and a 0 below 1.0 V.
            diagram: |
              height 150
              rect 0,2.8 1.5,3.5 "1" green fill
              rect 0,-0.2 1.5,0.4 "0" blue fill
              rect 2,2 3.5,3.5 "1" green fill
              rect 2,-0.2 3.5,1 "0" blue fill
              text 0,2.8 "V_{OH} 2.8 V" left
              text 0,0.4 "V_{OL} 0.4 V" left
              text 3.5,2 "V_{IH} 2.0 V" right
              text 3.5,1 "V_{IL} 1.0 V" right
              text 0.75,3.9 "Out"
              text 2.75,3.9 "In"
      - title: How many inputs one output can drive
        text: |
          An output keeps its voltage promise only up to a rated current, and every input connected to it takes a share. The **fan-out** is the largest number of inputs that it can drive in **both** states.

          Suppose that an output can supply 2 mA when high, and each input then takes 0.1 mA. That allows 20 inputs. If it can sink 6 mA when low, and each input then needs 0.5 mA, only 12 are allowed. The fan-out is 12.
      - title: Delays add along a path
        text: |
          A gate's output responds a short time after its input changes. Delays add along each path from an input to the output. The slowest path, called the **critical path**, tells when the output is sure to be final. The fastest tells how soon it might start to change.

          A gate's result is certain only once its **latest** input is ready. With inputs ready at 10 ps and 40 ps, a 20 ps gate finishes at 60 ps. A picosecond (ps) is a thousandth of a nanosecond (ns).
    problems:
      - id: noise-to-spare
        title: How much noise a wire can take
        skill: 1
        variants:
          - {oh: 2.7, ih: 2.0, il: 0.8, ol: 0.5}
          - {oh: 2.4, ih: 2.0, il: 0.8, ol: 0.2}
          - {oh: 4.4, ih: 3.5, il: 1.5, ol: 0.3}
        let:
          H: round(oh - ih, 4)
          L: round(il - ol, 4)
        prompt: |
          One gate drives another of the same family, with these limits.

          | Level | Output | Input |
          |---|---|---|
          | High, at least | @{oh} V | @{ih} V |
          | Low, at most | @{ol} V | @{il} V |

          Noise may push the wire's voltage either way. What is the largest noise voltage that is safe in both logic states?
        number:
          answer: min(H, L)
          unit: V
          slips:
            - value: max(H, L)
              why: 'That is the larger margin. So much noise could corrupt a @{H < L ? "high" : "low"} level.'
            - value: ih - il
              why: That is the width of the undefined input band. A margin compares an output limit with an input limit.
        verify: safe(v) = oh - v >= ih - 1e-9 and ol + v <= il + 1e-9; safe(answer) and not safe(answer + 0.001)
        steps:
          - title: See how far a high level can sag
            text: |
              It may leave the driver as low as @{oh} V, and it must arrive at @{ih} V or more.
              $$@{oh} - @{ih} = @{H}\ \text{V}$$
          - title: See how far a low level can rise
            text: |
              It may leave as high as @{ol} V, and it must arrive at @{il} V or less.
              $$@{il} - @{ol} = @{L}\ \text{V}$$
          - title: Protect the weaker state
            text: |
              Noise can strike while the wire carries either value, so the limit is the smaller margin, @{min(H, L)} V.
        takeaway: A connection tolerates only the smaller of its two noise margins.
      - id: count-the-loads
        title: The most inputs on one output
        skill: 1
        variants:
          - {oh: 400, ih: 20, ol: 8, il: 0.6}
          - {oh: 400, ih: 60, ol: 16, il: 1.6}
          - {oh: 1000, ih: 40, ol: 12, il: 1.6}
        let:
          H: oh / ih
          L: ol / il
          N: floor(min(H, L))
        prompt: |
          The table gives the largest current that a gate's output can handle in each state, and the current that each input connected to it needs. What is the gate's fan-out?

          | State | Output | Each input |
          |---|---|---|
          | High | @{oh} µA | @{ih} µA |
          | Low | @{ol} mA | @{il} mA |
        number:
          answer: N
          slips:
            - value: floor(max(H, L))
              why: 'That many inputs would overload the output when it is @{H < L ? "high" : "low"}.'
            - value: N + 1
              why: That rounds up, so the last input takes the current past its limit.
        verify: answer == countOf(f(k) = k * ih <= oh and k * il <= ol, 1, 100)
        steps:
          - title: Share out the current in the high state
            text: |
              The inputs' currents add, and only whole inputs count, so round down.
              $$\left\lfloor \frac{@{oh}}{@{ih}} \right\rfloor = @{floor(H)}$$
          - title: Do the same for the low state
            text: |
              Both of these currents are in milliamps, so the unit cancels again.
              $$\left\lfloor \frac{@{ol}}{@{il}} \right\rfloor = @{floor(L)}$$
          - title: Satisfy both states
            text: |
              The same inputs stay connected whichever value is sent, so the fan-out is the smaller count, @{N}.
        takeaway: Fan-out is the smaller of the two current ratios, rounded down.
      - id: slowest-and-fastest
        title: Every path through four gates
        skill: 2
        variants:
          - {tn: 15, ta: 25, tx: 50, tor: 30}
          - {tn: 10, ta: 30, tx: 60, tor: 35}
          - {tn: 20, ta: 35, tx: 70, tor: 40}
        prompt: |
          In this circuit, the inverter has a delay of @{tn} ps, the AND gate @{ta} ps, the XOR gate @{tx} ps and the OR gate @{tor} ps. What are the shortest and longest path delays from an input to $F$?
        figures:
          - alt: A passes through an inverter to an AND gate, whose other input is B. C and D feed an XOR gate. The AND and XOR outputs feed an OR gate with output F.
            circuit: |
              label 0,0 A
              NOT 0,0
              AND 1,0.25
              label 0,0.75 B
              wire 0,0.75 1,0.75 1,0.5
              XOR 1,1.5
              label 0,1.25 C
              wire 0,1.25 1,1.25
              label 0,1.75 D
              wire 0,1.75 1,1.75
              wire 2,0.25 2.25,0.25 2.25,0.75
              wire 2,1.5 2.25,1.5 2.25,1.25
              OR 2.25,1
              label 3.25,1 F
        choice:
          show: '@{it[1]} ps and @{it[2]} ps'
          right: {value: '[ta + tor, tx + tor]'}
          wrong:
            - value: '[ta + tor, tn + ta + tor]'
              why: That takes the path with the most gates as the slowest. The XOR alone takes longer than the inverter and AND together.
            - value: '[tn + ta + tor, tx + tor]'
              why: That overlooks input $B$, which reaches the AND gate without passing through the inverter.
            - value: '[ta + tor, tn + ta + tx + tor]'
              why: That adds all four gates, but no path passes through both the AND and the XOR.
        verify: answer == [min(min(tn, 0) + ta, tx), max(max(tn, 0) + ta, tx)] + tor
        steps:
          - title: List the routes to the output
            text: |
              Input $A$ passes through NOT, AND and OR. Input $B$ passes through AND and OR. Inputs $C$ and $D$ each pass through XOR and OR.
          - title: Add the delays along each
            text: |
              Gates on one path act one after another.
              $$\begin{aligned} t_A &= @{tn} + @{ta} + @{tor} = @{tn + ta + tor}\ \text{ps} \\ t_B &= @{ta} + @{tor} = @{ta + tor}\ \text{ps} \\ t_C &= @{tx} + @{tor} = @{tx + tor}\ \text{ps} \end{aligned}$$
          - title: Take the extremes
            text: |
              The output may start to change after @{ta + tor} ps, and it is sure to be final after @{tx + tor} ps.
        takeaway: The critical path has the greatest total delay, which need not mean the most gates.
      - id: mixing-families
        title: Connecting two logic families
        skill: 1
        kind: chain
        variants:
          - {P: [2.4, 0.4, 2.0, 0.8], Q: [4.4, 0.1, 3.5, 1.5], key: qp}
          - {P: [3.1, 0.2, 2.0, 0.5], Q: [2.4, 0.6, 2.0, 0.8], key: pq}
          - {P: [2.4, 0.4, 2.0, 0.8], Q: [2.2, 0.3, 1.7, 0.7], key: both}
        let:
          fact: 'key == "qp" ? "A high output from P can be lower than Q needs, so P cannot drive Q." : key == "pq" ? "A low output from Q can be higher than P accepts, so Q cannot drive P." : "The limits need not be equal. All four margins are positive, so the other direction works too."'
        prompt: |
          Two chips have these voltage limits, and neither is harmed by the other's highest output. In which direction is a direct connection guaranteed to carry both logic levels correctly?

          | Limit | Chip P | Chip Q |
          |---|---|---|
          | $V_{OH}$ | @{fix(P[1], 1)} V | @{fix(Q[1], 1)} V |
          | $V_{OL}$ | @{fix(P[2], 1)} V | @{fix(Q[2], 1)} V |
          | $V_{IH}$ | @{fix(P[3], 1)} V | @{fix(Q[3], 1)} V |
          | $V_{IL}$ | @{fix(P[4], 1)} V | @{fix(Q[4], 1)} V |
        choice:
          pick: key
          options:
            - id: pq
              text: Only with P driving Q
              why: '@{fact}'
            - id: qp
              text: Only with Q driving P
              why: '@{fact}'
            - id: both
              text: In both directions
              why: Each direction must pass for both levels. @{fact}
            - id: none
              text: In neither direction
              why: 'Different limits do not rule out a connection. With @{key == "qp" ? "Q driving P" : "P driving Q"}, both margins are positive.'
        verify: 'read(v, c) = v >= c[3] ? 1 : v <= c[4] ? 0 : -1; ok(s, r) = read(s[1], r) == 1 and read(s[2], r) == 0; answer == (ok(P, Q) ? (ok(Q, P) ? "both" : "pq") : (ok(Q, P) ? "qp" : "none"))'
        steps:
          - title: Set P's outputs against Q's inputs
            text: |
              The high margin is the driver's $V_{OH}$ minus the receiver's $V_{IH}$. The low margin is the receiver's $V_{IL}$ minus the driver's $V_{OL}$.
              $$\begin{aligned} @{P[1]} - @{fix(Q[3], 1)} &= @{fix(P[1] - Q[3], 1)}\ \text{V} \\ @{Q[4]} - @{P[2]} &= @{fix(Q[4] - P[2], 1)}\ \text{V} \end{aligned}$$
          - title: Exchange the roles
            text: |
              With Q driving P, the high and low margins are
              $$\begin{aligned} @{Q[1]} - @{fix(P[3], 1)} &= @{fix(Q[1] - P[3], 1)}\ \text{V} \\ @{P[4]} - @{Q[2]} &= @{fix(P[4] - Q[2], 1)}\ \text{V} \end{aligned}$$
          - title: Look for a negative margin
            text: |
              @{key == "both" ? "There is none, so either chip can drive the other." : key == "qp" ? "The high level fails from P to Q, so only Q can drive P." : "The low level fails from Q to P, so only P can drive Q."}
        takeaway: Two chips need four checks, one for each level in each direction.
      - id: late-arrivals
        title: Arranging gates for a late signal
        skill: 2
        kind: chain
        variants:
          - {t: [0, 10, 40, 60], d: 30}
          - {t: [10, 20, 50, 60], d: 20}
          - {t: [0, 30, 60, 100], d: 40}
        let:
          g1: t[2] + d
          g2: max(g1, t[3]) + d
          g3: max(g2, t[4]) + d
        prompt: |
          Four signals become valid at @{t[1]}, @{t[2]}, @{t[3]} and @{t[4]} ps. You must AND all four using three two-input AND gates, each with a delay of @{d} ps. With the best arrangement, at what time is the result sure to be valid?
        number:
          answer: g3
          unit: ps
          slips:
            - value: t[4] + 2 * d
              why: That is a balanced tree, which makes even the latest signal pass through two gates.
            - value: t[4] + d
              why: That follows only the latest signal. The last gate's other input is not ready until @{g2} ps.
            - value: t[4] + 3 * d
              why: That sends the latest signal through all three gates. It can join at the last one.
        run:
          python: |
            from itertools import permutations
            gate = lambda p, q: max(p, q) + @{d}
            print(min(min(gate(gate(a, b), gate(c, e)), gate(gate(gate(a, b), c), e)) for a, b, c, e in permutations(@{t})))
        steps:
          - title: List the possible shapes
            text: |
              The gates can form a balanced tree or a chain. In the tree, every signal passes through two gates, so the result is ready at $@{t[4]} + 2 \times @{d} = @{t[4] + 2 * d}$ ps.
          - title: Give the early signals the long route
            text: |
              In a chain, combine the two earliest signals, then bring in the third, and then the latest. Each gate starts when its later input is ready. All times here are in ps.

              | Gate | Inputs at | Output at |
              |---|---|---|
              | 1 | @{t[1]}, @{t[2]} | @{g1} |
              | 2 | @{g1}, @{t[3]} | @{g2} |
              | 3 | @{g2}, @{t[4]} | @{g3} |
          - title: Compare the shapes
            text: |
              The chain finishes at @{g3} ps, which is @{t[4] + 2 * d - g3} ps sooner than the tree. It does most of its work while the last signal is still on its way.
        takeaway: Put the latest signal closest to the output.
  - id: glitches-and-clock-speed
    title: Glitches and Clock Speed
    cards:
      - title: A gap in the handover
        text: |
          Take $F = PQ + P'R$, where a prime means NOT. With $Q$ and $R$ at 1, $F$ should be 1 for either value of $P$. But when $P$ changes, one term may turn off before the other turns on, and $F$ dips to 0. The dip is a **glitch**, and the risk of it is a **static-1 hazard**.

          In an AND-OR circuit, it exists wherever two neighboring ones share no term. Adding the redundant term $QR$ holds the output up throughout the change.
      - title: What must fit in one clock period
        text: |
          After a clock edge, a register's output takes its **clock-to-Q delay**, $t_{cq}$, to change. The signal then crosses the logic. It must reach the next register at least the **setup time**, $t_{su}$, before the next edge.
          $$T \ge t_{cq} + t_{\text{logic}} + t_{su}$$
          With 1 ns, 8 ns and 1 ns, the period is at least 10 ns, so the frequency $1/T$ is at most 100 MHz. The hold time concerns the moment after an edge, and plays no part here.
        figures: &two-registers
          - alt: A launching flip-flop drives a block of logic, which drives a capturing flip-flop. Both share one clock.
            circuit: |
              box 0.25,0 1.25,1.25
              pin 0.25,0.25 D [unused]
              pin 1.25,0.25 Q
              pin 0.25,1 [clock]
              wire 1.25,0.25 1.5,0.25
              box 1.5,0 2.5,0.5 Logic
              wire 2.5,0.25 2.75,0.25
              box 2.75,0 3.75,1.25
              pin 2.75,0.25 D
              pin 3.75,0.25 Q [unused]
              pin 2.75,1 [clock]
              wire 0.25,1 0,1 0,1.5 2.5,1.5 2.5,1 2.75,1
              wire 1.25,1.5 1.25,1.75
              label 1.25,1.75 CLK
      - title: Splitting a long path
        text: |
          **Pipelining** puts a register in the middle of slow logic, so that a signal has less to cross in each period. All the stages share one clock, so the slowest stage sets its speed. Each stage pays the clock-to-Q delay and the setup time in full.

          If 8 ns of logic is cut into 5 ns and 3 ns, and those two overheads total 2 ns, the period falls from 10 ns to $5 + 2 = 7$ ns.
    problems:
      - id: fastest-clock
        title: The top speed of one path
        skill: 4
        variants:
          - {cq: 0.5, lg: 3.2, su: 0.3, h: 0.2}
          - {cq: 0.4, lg: 1.9, su: 0.2, h: 0.1}
          - {cq: 0.6, lg: 7.0, su: 0.4, h: 0.3}
        let:
          T: round(cq + lg + su, 4)
        prompt: |
          Both flip-flops have a clock-to-Q delay of @{cq} ns, a setup time of @{su} ns and a hold time of @{h} ns. The longest path through the logic takes @{lg} ns, and the clock reaches both at the same instant. What is the highest safe clock frequency?
        figures: *two-registers
        number:
          answer: 1000 / T
          decimals: 0
          unit: MHz
          slips:
            - value: 1000 / (T + h)
              why: That adds the hold time, which limits how soon data may change and not how late it may arrive.
            - value: 1000 / (cq + lg)
              why: That lets the data arrive right at the edge. It must be there a setup time earlier.
            - value: 1000 / (T + cq)
              why: That counts both clock-to-Q delays. The second flip-flop's delay belongs to the next period.
        verify: near(1 / (answer * 1e6) * 1e9 - su, cq + lg)
        steps:
          - title: Find when the data arrives
            text: |
              It leaves the first flip-flop @{cq} ns after an edge, and it is through the logic at $@{cq} + @{lg} = @{round(cq + lg, 4)}$ ns.
          - title: Find the earliest time for the next edge
            text: |
              The data must then stay steady for the setup time.
              $$T = @{round(cq + lg, 4)} + @{su} = @{T}\ \text{ns}$$
          - title: Turn the period into a frequency
            text: |
              A period of 1 ns corresponds to 1000 MHz.
              $$f = \frac{1000}{@{T}} = @{1000 / T}\ \text{MHz}$$
        takeaway: One clock period must cover a clock-to-Q delay, the slowest logic and a setup time.
      - id: width-of-a-glitch
        title: Timing a glitch
        skill: 3
        variants:
          - {tn: 3, t1: 4, t2: 5, t3: 2}
          - {tn: 4, t1: 5, t2: 3, t3: 1}
          - {tn: 2, t1: 3, t2: 6, t3: 2}
        prompt: |
          Inputs $A$ and $B$ stay at 1 while $S$ falls from 1 to 0. The delays are @{tn} ns for the inverter, @{t1} ns for the upper AND, @{t2} ns for the lower AND and @{t3} ns for the OR. Each gate passes on every change after its delay. For how long is $F$ at 0?
        figures:
          - alt: A and S feed the upper AND gate. S also passes through an inverter to the lower AND gate, whose other input is B. Both AND gates feed an OR gate with output F.
            circuit: |
              label 0,0 A
              wire 0,0 1.5,0
              label 0,0.5 S
              wire 0,0.5 1.5,0.5
              AND 1.5,0.25
              wire 0.25,0.5 0.25,1.25 0.5,1.25
              NOT 0.5,1.25
              AND 1.5,1.5
              label 0,2 B
              wire 0,2 1.5,2 1.5,1.75
              wire 2.5,0.25 2.75,0.25 2.75,0.75
              wire 2.5,1.5 2.75,1.5 2.75,1.25
              OR 2.75,1
              label 3.75,1 F
        number:
          answer: tn + t2 - t1
          unit: ns
          slips:
            - value: tn
              why: That would be the width if the two AND gates were equally fast.
            - value: tn + t2 + t3
              why: That is when $F$ returns to 1, but it does not fall until @{t1 + t3} ns.
        run:
          python: |
            s = lambda t: t < 0
            f = lambda t: s(t - @{t3} - @{t1}) or not s(t - @{t3} - @{t2} - @{tn})
            print(sum(not f(t) for t in range(40)))
        steps:
          - title: Follow the term that turns off
            text: |
              The upper AND was holding $F$ at 1. Counting from the fall of $S$, that support is gone from the output at $@{t1} + @{t3} = @{t1 + t3}$ ns.
          - title: Follow the term that turns on
            text: |
              The lower AND has to wait for the inverter. Its 1 reaches the output at $@{tn} + @{t2} + @{t3} = @{tn + t2 + t3}$ ns.
          - title: Measure the gap
            text: |
              The OR gate delays both edges equally, so it moves the glitch without widening it.
              $$@{tn + t2 + t3} - @{t1 + t3} = @{tn + t2 - t1}\ \text{ns}$$
        takeaway: A glitch lasts for the difference between the delays of two paths from the same input.
      - id: risky-transition
        title: Which change can glitch
        skill: 3
        variants:
          - {u: 0, v: 2, from: B'C', onto: A'B}
          - {u: 7, v: 3, from: AC, onto: A'B}
          - {u: 5, v: 4, from: AC, onto: B'C'}
        prompt: |
          A circuit has one AND gate for each term of $F = A'B + AC + B'C'$, where a prime means NOT. The gate delays are unknown. In each change of $ABC$ below, $F$ is 1 before and after. During which could it briefly drop to 0?
        choice:
          show: '`@{bin(it[1], 3)}` to `@{bin(it[2], 3)}`'
          right: {value: '[u, v]'}
          wrong:
            - value: '[3, 2]'
              why: Input $C$ appears both plain and primed in $F$, but here $A'B$ stays at 1 while it changes.
            - value: '[7, 5]'
              why: Only $B$ changes, and the term $AC$ does not depend on it, so that term holds the output up.
            - value: '[4, 0]'
              why: Neither term with $A$ in it is on here. The term $B'C'$ covers both inputs.
        verify: terms(k) = [k == 2 or k == 3, k == 5 or k == 7, k == 0 or k == 4]; p = terms(answer[1]); q = terms(answer[2]); countOf(f(j) = p[j] and q[j], 1, 3) == 0
        steps:
          - title: List the inputs that each term covers
            text: |
              The term $A'B$ covers `010` and `011`. The term $AC$ covers `101` and `111`, and $B'C'$ covers `000` and `100`.
          - title: Set aside the changes inside one term
            text: |
              If a term covers both ends of a change, its gate never switches, and it keeps the OR at 1. Three of the changes are like that.
          - title: Examine the one that crosses between terms
            text: |
              From `@{bin(u, 3)}` to `@{bin(v, 3)}`, the term $@{from}$ turns off and $@{onto}$ turns on. If the first is quicker, no term is 1 for a moment.
        takeaway: A single input change is safe when one product term stays at 1 from start to finish.
      - id: bridge-the-hazard
        title: A term to stop a glitch
        skill: 3
        kind: chain
        prompt: |
          An AND-OR circuit for $F = A'C'D + ABD$ has a static-1 hazard. A prime means NOT. Which extra product term removes the hazard without changing the function?
        choice:
          right: $BC'D$
          wrong:
            - text: $BD$
              why: That spans the hazard, but it also makes $F = 1$ at $ABCD$ = `0111`, where it should be 0.
            - text: $ABC'D$
              why: That keeps the function, but it depends on $A$, so it switches during the very change that it should bridge.
            - text: $C'D$
              why: That leaves out the condition $B = 1$, so it wrongly makes $F = 1$ at $ABCD$ = `1001`.
        run:
          python: |
            cover = lambda p: set(k for k in range(16) if all(c in ("-", b) for c, b in zip(p, format(k, "04b"))))
            base = [cover("0-01"), cover("11-1")]
            on = base[0] | base[1]
            for text, p in [("BC'D", "-101"), ("BD", "-1-1"), ("ABC'D", "1101"), ("C'D", "--01")]:
                safe = all(any(u in t and v in t for t in base + [cover(p)]) for u in on for v in on if u ^ v in (1, 2, 4, 8))
                if safe and cover(p) <= on:
                    print("$" + text + "$")
        steps:
          - title: Find the input that swaps one term for the other
            text: |
              Only $A$ appears primed in one term and plain in the other, so the handover happens when $A$ changes.
          - title: Find the values of the other inputs
            text: |
              Both terms must be otherwise satisfied, which takes $B = 1$, $C = 0$ and $D = 1$. Then $F = A' + A$, and the risky change is between `0101` and `1101`.
          - title: Cover both ends with one term
            text: |
              The product $BC'D$ is 1 in just those two cells, where $F$ was 1 already. It has no $A$ in it, so it stays on during the change.
        takeaway: Bridge a hazard with the product of everything in the two terms except the variable that changes.
      - id: place-a-register
        title: The best place for one more register
        skill: 4
        kind: chain
        variants:
          - {b: [300, 200, 250, 350], cq: 50, su: 30}
          - {b: [450, 150, 200, 150], cq: 60, su: 30}
          - {b: [100, 200, 220, 480], cq: 60, su: 40}
        let:
          c: cumsum(b)
          S: sum(b)
          w: map([1, 2, 3], f(k) = max(c[k], S - c[k]))
        prompt: |
          Between two registers, a signal passes through four blocks in a fixed order, with delays of @{b} ps. You may add one more register between any two blocks. Every register has a clock-to-Q delay of @{cq} ps and a setup time of @{su} ps, and there is no clock skew. What is the shortest clock period that you can reach?
        number:
          answer: min(w) + cq + su
          unit: ps
          slips:
            - value: S / 2 + cq + su
              why: That splits the logic exactly in half, which would put the register inside a block.
            - value: min(w)
              why: That is only the slower stage's logic. It also needs a clock-to-Q delay and a setup time.
            - value: (S + cq + su) / 2
              why: That halves the old period, but the stages are unequal and each pays the register delays in full.
        run:
          python: |
            def stages(period):
                count, now = 1, @{cq}
                for delay in @{b}:
                    if now + delay > period - @{su}:
                        count, now = count + 1, @{cq}
                    now += delay
                return count
            print(next(t for t in range(max(@{b}) + @{cq} + @{su}, 2000) if stages(t) <= 2))
        steps:
          - title: Try each place for the register
            text: |
              Each cut divides the @{S} ps of logic into two stages.

              | After block | Stage 1 | Stage 2 |
              |---|---|---|
              | 1 | @{c[1]} ps | @{S - c[1]} ps |
              | 2 | @{c[2]} ps | @{S - c[2]} ps |
              | 3 | @{c[3]} ps | @{S - c[3]} ps |
          - title: Judge each cut by its slower stage
            text: |
              One clock must suit both stages, so the three cuts need time for @{w} ps of logic. The best is @{min(w)} ps.
          - title: Add the register delays
            text: |
              That stage starts at one register and ends at another.
              $$@{cq} + @{min(w)} + @{su} = @{min(w) + cq + su}\ \text{ps}$$
        takeaway: A pipeline runs at the pace of its slowest stage, so make the stages as even as possible.
  - id: skew-and-metastability
    title: Skew and Metastability
    cards:
      - title: Data can also arrive too soon
        text: |
          A flip-flop's input must stay steady for the **hold time**, $t_h$, after its clock edge. New data launched by that same edge must not get there sooner. If the capturing flip-flop's clock is late by a **skew** $s$, the old data must last that much longer. Using the **shortest** delays,
          $$t_{cq} + t_{\text{logic}} \ge s + t_h$$
          The left side minus the right is the **hold slack**. With 30 and 50 ps against 20 and 40 ps, it is 20 ps. A negative slack is a violation.
      - title: Skew gives and takes
        text: |
          A late capturing clock also postpones the **next** edge, which gives slow data more time. With period $T$ and the **longest** delays, the setup condition becomes
          $$t_{cq} + t_{\text{logic}} + t_{su} \le T + s$$
          A path that needs 900 ps can run with an 850 ps period if the skew is 50 ps. The same skew takes 50 ps from the hold slack. The period is absent from the hold condition, so slowing the clock cannot cure a hold violation.
      - title: Waiting out indecision
        text: |
          An input that changes right at a clock edge can leave a flip-flop **metastable**, hovering between 0 and 1. The chance that it is still undecided after a time $t$ falls as $e^{-t/\tau}$. A **synchronizer** is a chain of flip-flops that provides this time. Its mean time between failures is
          $$\text{MTBF} = \frac{e^{t/\tau}}{r}$$
          where $r$ is the rate of metastable events. Waiting an extra $3\tau$ multiplies the MTBF by $e^3$, about 20. To solve for $t$, take natural logarithms.
    problems:
      - id: hold-slack
        title: A short path and a late clock
        skill: 5
        variants:
          - {cq: 40, lg: 30, h: 25, s: 60}
          - {cq: 50, lg: 45, h: 30, s: 40}
          - {cq: 35, lg: 20, h: 30, s: 45}
        let:
          K: cq + lg - s - h
        prompt: |
          The left flip-flop's output can change as soon as @{cq} ps after its clock edge, and the shortest path through the logic takes @{lg} ps. The right flip-flop has a hold time of @{h} ps, and the buffer delays its clock by @{s} ps. What is the hold slack? Give a negative value for a violation.
        figures:
          - alt: One flip-flop drives another through logic. The clock goes straight to the first, and through a buffer to the second.
            circuit: |
              box 0.25,0 1.25,1.25
              pin 0.25,0.25 D [unused]
              pin 1.25,0.25 Q
              pin 0.25,1 [clock]
              wire 1.25,0.25 1.5,0.25
              box 1.5,0 2.5,0.5 Logic
              wire 2.5,0.25 2.75,0.25
              box 2.75,0 3.75,1.25
              pin 2.75,0.25 D
              pin 3.75,0.25 Q [unused]
              pin 2.75,1 [clock]
              wire 0.25,1 0,1 0,1.75 1.25,1.75
              buffer 1.25,1.75
              wire 2.25,1.75 2.5,1.75 2.5,1 2.75,1
              wire 0.5,1.75 0.5,2
              label 0.5,2 CLK
        number:
          answer: K
          unit: ps
          slips:
            - value: K + s
              why: That ignores the buffer. The hold time is counted from the right flip-flop's own, later edge.
            - value: K + 2 * s
              why: That counts the skew as a help. A late capturing clock helps setup, but it hurts hold.
            - value: -K
              why: That has the sign reversed. Hold slack is positive when new data arrives after the hold time ends.
        verify: answer == countOf(f(t) = t > s + h and t <= cq + lg, 1, 500) - countOf(g(t) = t > cq + lg and t <= s + h, 1, 500)
        steps:
          - title: Find how soon new data can arrive
            text: |
              Count from the edge at the left flip-flop, and take the fastest route.
              $$@{cq} + @{lg} = @{cq + lg}\ \text{ps}$$
          - title: Find how long the old data is needed
            text: |
              The same edge reaches the right flip-flop late, and the hold time starts only then.
              $$@{s} + @{h} = @{s + h}\ \text{ps}$$
          - title: Compare the two moments
            text: |
              The slack is $@{cq + lg} - @{s + h} = @{K}$ ps. @{K < 0 ? "New data can arrive while the old value is still needed, so the path has a hold violation." : "New data arrives after the old value is safely stored, so the path is sound."}
        takeaway: Hold slack compares the earliest new data with the end of the capturing flip-flop's hold time.
      - id: effects-on-slack
        title: Four changes to one path
        skill: 5
        prompt: |
          A data path runs from a launching flip-flop to a capturing one. Each change below is made alone. Match it to its effect on that path's setup and hold margins.
        match:
          - left: Lengthen the clock period
            right: Helps setup only
            why: The next edge comes later, but hold is a race that starts and ends on the same edge.
          - left: Delay the capturing clock
            right: Helps setup, hurts hold
            why: Data has longer to arrive, but the old value must also last longer.
          - left: Add a buffer to the data path
            right: Hurts setup, helps hold
            why: Every change arrives later, both the slowest and the fastest.
          - left: Speed up only the fastest route
            right: Hurts hold only
            why: New data can arrive sooner, while the slowest route is unchanged.
        steps:
          - title: Write down what each margin compares
            text: |
              Setup compares the **latest** data with the **next** capturing edge. Hold compares the **earliest** data with the **same** edge that launched it, as seen at the capturing flip-flop.
          - title: Move the clock edges
            text: |
              A longer period moves only the next edge, which helps setup. Delaying the capturing clock moves both edges later, which helps setup but hurts hold.
          - title: Move the data
            text: |
              A buffer delays all the data, which hurts setup but helps hold. A quicker fastest route moves only the earliest data, which hurts hold.
        takeaway: Setup trouble is data that comes too late, and hold trouble is data that comes too soon.
      - id: one-more-stage
        title: The gain from a third flip-flop
        skill: 6
        variants:
          - {T: 2000, lost: 400, tau: 200}
          - {T: 1250, lost: 350, tau: 150}
          - {T: 1000, lost: 300, tau: 100}
        let:
          k: (T - lost) / tau
        prompt: |
          A synchronizer's mean time between failures is proportional to $e^{t/\tau}$, where $t$ is its total settling time and $\tau = @{tau}$ ps. A third flip-flop is added to a chain of two. That adds one clock period of @{T} ps, of which @{lost} ps goes to flip-flop delays and the rest to settling. By what factor does the mean time between failures grow?
        number:
          answer: exp(k)
          significant: 3
          slips:
            - value: '1.5'
              why: That scales with the number of flip-flops. Settling time acts through an exponent.
            - value: k
              why: That is the number of time constants gained. Each one multiplies the result by $e$.
            - value: exp(T / tau)
              why: That counts the whole period as settling time, including the @{lost} ps of delays.
        verify: near(1 / answer, ode(f(t, y) = -y / tau, lost, 1, T), 0.001)
        steps:
          - title: Find the settling time gained
            text: |
              Only the part of the period that is left after the delays counts: $@{T} - @{lost} = @{T - lost}$ ps.
          - title: Measure it in time constants
            text: |
              This is how much the exponent grows.
              $$\frac{@{T - lost}}{@{tau}} = @{k}$$
          - title: Take the ratio of new to old
            text: |
              Adding to an exponent multiplies the result, so the original settling time cancels.
              $$\frac{e^{t/\tau + @{k}}}{e^{t/\tau}} = e^@{k} \approx @{sig(exp(k), 3)}$$
        takeaway: Each extra synchronizer stage multiplies the mean time between failures by the same large factor.
      - id: borrow-with-skew
        title: Delaying a clock on purpose
        skill: 5
        kind: chain
        variants:
          - {c1: 50, c2: 70, l1: 120, l2: 600, su: 40, h: 30, T: 500, b: 25}
          - {c1: 60, c2: 90, l1: 100, l2: 800, su: 50, h: 40, T: 690, b: 30}
          - {c1: 40, c2: 60, l1: 70, l2: 650, su: 30, h: 20, T: 580, b: 20}
        let:
          s: c2 + l2 + su - T
          gap: s + h - c1 - l1
          N: ceil(gap / b)
        prompt: |
          A path between two flip-flops has these delays. The setup time is @{su} ps, and the hold time is @{h} ps.

          | Delay | Shortest | Longest |
          |---|---|---|
          | Clock to Q | @{c1} ps | @{c2} ps |
          | Logic | @{l1} ps | @{l2} ps |

          To run with a period of @{T} ps, the capturing clock is delayed just enough to meet setup. Buffers of @{b} ps each can be added to the short logic route without touching the long one. What is the fewest that will meet hold?
        number:
          answer: N
          slips:
            - value: '0'
              why: The path meets hold with no skew, but delaying the capturing clock by @{s} ps uses up more than its slack.
            - value: N - 1
              why: That adds only @{(N - 1) * b} ps, and the short route needs @{gap} ps more.
            - value: ceil(s / b)
              why: That makes up for all of the skew. The path already had @{c1 + l1 - h} ps of hold slack to spend.
        verify: late = countOf(f(k) = c2 + l2 > T + k - su, 0, 1000); ok(n) = c1 + l1 + n * b - late >= h; ok(answer) and not ok(answer - 1)
        steps:
          - title: Find the skew that setup requires
            text: |
              The slowest data needs $@{c2} + @{l2} + @{su} = @{c2 + l2 + su}$ ps. The skew must supply what the period does not.
              $$s = @{c2 + l2 + su} - @{T} = @{s}\ \text{ps}$$
          - title: Check hold with that skew
            text: |
              The old data must last until $@{s} + @{h} = @{s + h}$ ps, but new data can arrive at $@{c1} + @{l1} = @{c1 + l1}$ ps. That is @{gap} ps too soon.
          - title: Pad the short route
            text: |
              The buffers must cover the whole shortfall, so round up.
              $$\left\lceil \frac{@{gap}}{@{b}} \right\rceil = @{N}$$
              That route then takes @{l1 + N * b} ps, still well short of the longest, so setup is unaffected.
        takeaway: Time borrowed for setup by skewing a clock comes straight out of the hold slack.
      - id: stages-for-ten-years
        title: A synchronizer that lasts ten years
        skill: 6
        kind: chain
        variants:
          - {r: 1000000, tau: 60, ts: 800}
          - {r: 100000, tau: 50, ts: 1800}
          - {r: 400000, tau: 55, ts: 1050}
        let:
          L: log(3e8 * r)
          t: round(tau * L)
          G: ceil(t / ts)
        prompt: |
          The first flip-flop of a synchronizer goes metastable $r = @{commas(r)}$ times per second. The mean time between failures is $e^{t/\tau}/r$, with $\tau = @{tau}$ ps. Each flip-flop **after the first** contributes @{ts} ps to the settling time $t$.

          What is the fewest flip-flops, in all, that give a mean time between failures of at least $3 \times 10^8$ s, or about ten years?
        number:
          answer: G + 1
          slips:
            - value: G
              why: That leaves out the first flip-flop, which samples the input but contributes no settling time.
        verify: life(n) = exp((n - 1) * ts / tau) / r; life(answer) >= 3e8 and life(answer - 1) < 3e8
        steps:
          - title: Find how large the exponential must be
            text: |
              Multiplying the target by $r$ gives the number of metastable events for each failure allowed.
              $$e^{t/\tau} \ge @{sci(3e8 * r, 2)}$$
          - title: Solve for the settling time
            text: |
              The natural logarithm of that number is about @{fix(L, 2)}, so that many time constants are needed.
              $$@{fix(L, 2)} \times @{tau} \approx @{t}\ \text{ps}$$
          - title: Count the flip-flops
            text: |
              Settling time comes in whole stages, so round up.
              $$\left\lceil \frac{@{t}}{@{ts}} \right\rceil = @{G}$$
              With the first flip-flop, the chain has @{G + 1}.
        takeaway: The settling time that a synchronizer needs grows only with the logarithm of the reliability wanted.
