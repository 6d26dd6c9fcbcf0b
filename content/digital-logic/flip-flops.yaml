skills:
  - Trace an SR latch, including its forbidden input
  - Tell a D latch from a D flip-flop on a timing diagram
  - Follow JK and T flip-flops from edge to edge
  - Predict what synchronous and asynchronous resets do
  - Find the inputs that cause a wanted change of state
  - Turn one kind of flip-flop into another
lessons:
  - id: storing-a-bit
    title: Storing a Bit
    cards:
      - title: Two gates that remember
        text: |
          In an **SR latch**, each of two NOR gates feeds the other. A 1 on $S$ **sets** $Q$ to 1, and a 1 on $R$ **resets** it to 0. With both inputs at 0, the loop **holds** its last value. The second output, $P$, is normally the complement of $Q$.

          So a brief pulse on $S$ leaves $Q = 1$ long after the pulse has gone. To trace a latch, start from an input that settles its gate alone: a 1 for a NOR, or a 0 for a NAND.
        figures: &nor-latch
          - alt: Two cross-coupled NOR gates. The upper takes R and P and gives Q. The lower takes S and Q and gives P.
            circuit: |
              NOR 1,0
              NOR 1,1.5
              label 0.25,-0.25 R
              wire 0.25,-0.25 1,-0.25
              label 0.25,1.75 S
              wire 0.25,1.75 1,1.75
              wire 2,0 3,0
              label 3,0 Q
              wire 2,1.5 3,1.5
              label 3,1.5 P
              wire 2.25,0 2.25,0.5 0.75,1 0.75,1.25 1,1.25
              wire 2.25,1.5 2.25,1 0.75,0.5 0.75,0.25 1,0.25
      - title: Asking for both at once
        text: |
          Setting and resetting together is called the **forbidden** input. In a NOR latch, each gate then sees a 1, so both outputs are 0 and they are no longer complements. The stored bit is lost.

          Nothing is damaged, and a normal set or reset still works afterward. The danger lies in going straight from forbidden to hold. Both gates then try to switch, and tiny differences in their speed decide which wins. This is a **race**.
      - title: Levels and edges
        text: |
          A **D latch** copies its input $D$ for as long as its clock is high, and holds while the clock is low. A **D flip-flop** copies $D$ only at the instant of a clock **edge**, either rising or falling by design, and holds at all other times.

          Here $D$ rises at 2 ns, while the clock is high. The latch follows at once, but the rising-edge flip-flop waits until 5 ns.
        figures:
          - alt: The clock is high from 1 to 3 ns and from 5 to 7 ns. D rises at 2 ns. The latch output rises at 2 ns, and the flip-flop output rises at 5 ns.
            plot: |
              x 0..8 "t (ns)" step=1
              y 0..8.5 bare
              ytick 7.5 "CLK"
              ytick 5.5 "D"
              ytick 3.5 "Latch"
              ytick 1.5 "FF"
              line 0,7 1,8 3,7 5,8 7,7 8,7 steps blue
              line 0,5 2,6 8,6 steps orange
              line 0,3 2,4 8,4 steps green
              line 0,1 5,2 8,2 steps purple
    problems:
      - id: trace-a-nor-latch
        title: Five inputs to a latch
        skill: 1
        variants:
          - {S: [1, 0, 0, 0, 1], R: [0, 0, 1, 0, 0], q: [1, 1, 0, 0, 1]}
          - {S: [0, 0, 1, 0, 0], R: [1, 0, 0, 0, 1], q: [0, 0, 1, 1, 0]}
          - {S: [1, 0, 0, 1, 0], R: [0, 1, 0, 0, 0], q: [1, 0, 0, 1, 1]}
        let:
          act: 'map(1:5, f(k) = S[k] == 1 ? "set" : R[k] == 1 ? "reset" : "hold")'
        prompt: |
          These five inputs are applied in turn to the NOR latch shown. What is $Q$ after each one?

          | Step | $S$ | $R$ |
          |---|---|---|
          | 1 | @{S[1]} | @{R[1]} |
          | 2 | @{S[2]} | @{R[2]} |
          | 3 | @{S[3]} | @{R[3]} |
          | 4 | @{S[4]} | @{R[4]} |
          | 5 | @{S[5]} | @{R[5]} |
        figures: *nor-latch
        choice:
          show: '@{it}'
          right: {value: q}
          wrong:
            - value: S
              why: That lets $Q$ fall as soon as $S$ does. The feedback keeps it at 1 until a reset.
            - value: 1 - R
              why: That lets $Q$ rise as soon as $R$ falls. The other output is still 1, and it keeps $Q$ at 0.
            - value: 1 - q
              why: That is the lower output, $P$. A 1 on $S$ drives $P$ to 0, which lets $Q$ rise.
        verify: was = concat([0], answer); nor(u, v) = (1 - u) * (1 - v); countOf(f(k) = answer[k] == nor(R[k], nor(S[k], was[k])), 1, 5) == 5
        steps:
          - title: See what a 1 on each input forces
            text: |
              Any 1 drives a NOR gate to 0. So $R = 1$ makes $Q = 0$. With $S = 1$ alone, $P$ is 0, and the upper gate sees two zeros and makes $Q = 1$.
          - title: See what two zeros do
            text: |
              Each gate then just inverts the other's output, so the loop keeps whatever state it had.
          - title: Go through the steps in turn
            text: |
              The actions are @{act}. That leaves $Q$ at @{q}.
        takeaway: With both inputs idle, an SR latch remembers which one was active last.
      - id: nand-latch
        title: A latch made of NAND gates
        skill: 1
        prompt: |
          This latch uses NAND gates. Match each pair of inputs to what it does.
        figures:
          - alt: Two cross-coupled NAND gates. The upper takes X and P and gives Q. The lower takes Y and Q and gives P.
            circuit: |
              NAND 1,0
              NAND 1,1.5
              label 0.25,-0.25 X
              wire 0.25,-0.25 1,-0.25
              label 0.25,1.75 Y
              wire 0.25,1.75 1,1.75
              wire 2,0 3,0
              label 3,0 Q
              wire 2,1.5 3,1.5
              label 3,1.5 P
              wire 2.25,0 2.25,0.5 0.75,1 0.75,1.25 1,1.25
              wire 2.25,1.5 2.25,1 0.75,0.5 0.75,0.25 1,0.25
        match:
          - left: $X = 0$, $Y = 1$
            right: Sets $Q$, with $P = 0$
            why: The 0 forces $Q$ to 1, and the lower gate then sees two ones.
          - left: $X = 1$, $Y = 0$
            right: Resets $Q$, with $P = 1$
            why: The 0 forces $P$ to 1, and the upper gate then sees two ones.
          - left: $X = 1$, $Y = 1$
            right: Holds the stored bit
            why: Neither gate is forced, so each just inverts the other.
          - left: $X = 0$, $Y = 0$
            right: Makes $Q$ and $P$ equal
            why: Both gates are forced to 1, so this is the forbidden input.
        steps:
          - title: Find the input value that settles a NAND gate
            text: |
              A 0 at either input makes a NAND's output 1. With a 1 there, the gate inverts its other input.
          - title: Apply one zero at a time
            text: |
              With only $X = 0$, $Q$ is forced to 1 and so $P$ falls to 0. With only $Y = 0$, $P$ is forced to 1 and so $Q$ falls to 0.
          - title: Apply two zeros, and then none
            text: |
              Two zeros force both outputs to 1. Two ones force nothing, and the loop keeps its state.
        takeaway: A NAND latch has active-low inputs, so it rests on two ones and forbids two zeros.
      - id: time-spent-high
        title: A flip-flop's output over time
        skill: 2
        variants:
          - {d: [1, 0, 0, 1, 1, 0]}
          - {d: [1, 0, 1, 1, 0, 0]}
          - {d: [0, 1, 0, 1, 1, 0]}
        prompt: |
          These signals drive a **rising-edge** D flip-flop that starts with $Q = 0$. Ignoring delays, for how long in total is $Q = 1$ between 0 and 12 ns?
        figures:
          - alt: The clock is high from 1 to 3, 5 to 7 and 9 to 11 ns. In the six 2 ns intervals from 0 to 12 ns, D is @{d}.
            plot: |
              x 0..12 "t (ns)" step=1
              y 0..4.5 bare
              axes height=100
              ytick 3.5 "CLK"
              ytick 1.5 "D"
              line 0,3 1,4 3,3 5,4 7,3 9,4 11,3 12,3 steps blue
              line 0,@{1 + d[1]} 2,@{1 + d[2]} 4,@{1 + d[3]} 6,@{1 + d[4]} 8,@{1 + d[5]} 10,@{1 + d[6]} 12,@{1 + d[6]} steps orange
        number:
          answer: d * [4, 0, 4, 0, 3, 0]
          unit: ns
          slips:
            - value: 2 * sum(d)
              why: That is how long $D$ is high. The output can change only at a rising clock edge.
            - value: d * [1, 3, 1, 3, 1, 2]
              why: That follows $D$ whenever the clock is high, as a latch would.
        run:
          python: |
            q = was = total = 0
            for t in range(12):
                clock = t % 4 in (1, 2)
                if clock and not was:
                    q = @{d}[t // 2]
                was = clock
                total += q
            print(total)
        steps:
          - title: Mark the moments that matter
            text: |
              The clock goes from low to high at 1, 5 and 9 ns. What $D$ does at other times has no effect.
          - title: Read the input at each of them
            text: |
              Each sample is held until the next rising edge.

              | From | To | $Q$ |
              |---|---|---|
              | 1 ns | 5 ns | @{d[1]} |
              | 5 ns | 9 ns | @{d[3]} |
              | 9 ns | 12 ns | @{d[5]} |
          - title: Add the stretches that are high
            text: |
              The three stretches last 4, 4 and 3 ns. Keeping only those with $Q = 1$ gives @{d * [4, 0, 4, 0, 3, 0]} ns.
        takeaway: A D flip-flop takes one sample at each active edge and holds it for a whole clock period.
      - id: name-the-device
        title: Three devices with the same inputs
        skill: 2
        kind: chain
        prompt: |
          Three storage devices share the clock and the input $D$, and all start at 0. Their outputs are $X$, $Y$ and $Z$. Ignoring delays, match each output to its device.
        figures:
          - alt: The clock is high from 1 to 3, 5 to 7 and 9 to 11 ns. D is high from 0 to 2 and 6 to 10 ns. X is high from 7 to 11 ns. Y is high from 1 to 2 and 6 to 10 ns. Z is high from 1 to 5 and 9 to 12 ns.
            plot: |
              x 0..12 "t (ns)" step=1
              y 0..10.5 bare
              axes height=200
              ytick 9.5 "CLK"
              ytick 7.5 "D"
              ytick 5.5 "X"
              ytick 3.5 "Y"
              ytick 1.5 "Z"
              line 0,9 1,10 3,9 5,10 7,9 9,10 11,9 12,9 steps blue
              line 0,8 2,7 6,8 10,7 12,7 steps orange
              line 0,5 7,6 11,5 12,5 steps green
              line 0,3 1,4 2,3 6,4 10,3 12,3 steps green
              line 0,1 1,2 5,1 9,2 12,2 steps green
        match:
          - left: Output $X$
            right: Falling-edge flip-flop
            why: It changes only at 7 and 11 ns, when the clock goes low.
          - left: Output $Y$
            right: Latch, open on a high clock
            why: It changes with $D$ in the middle of the clock's high stretches.
          - left: Output $Z$
            right: Rising-edge flip-flop
            why: It changes only at 1, 5 and 9 ns, when the clock goes high.
        steps:
          - title: List the clock's edges
            text: |
              It rises at 1, 5 and 9 ns, and falls at 3, 7 and 11 ns. A flip-flop can change only at one of these sets of times.
          - title: Look for a change between edges
            text: |
              Output $Y$ changes at 2, 6 and 10 ns, copying $D$ while the clock is high. Only a latch can do that.
          - title: Test the other two against the samples
            text: |
              At the rising edges $D$ is 1, 0 and 1, which matches $Z$. At the falling edges it is 0, 1 and 0, which matches $X$.
        takeaway: Identify a storage device by the moments at which its output is able to change.
      - id: leaving-the-forbidden-input
        title: After both inputs were high
        skill: 1
        kind: chain
        variants:
          - {ts: 20, tr: 50, key: low}
          - {ts: 60, tr: 30, key: high}
          - {ts: 40, tr: 40, key: race}
        prompt: |
          This latch holds $Q = 1$ when a fault drives both $S$ and $R$ to 1 at time zero. Then $S$ returns to 0 at @{ts} ns, and $R$ returns to 0 at @{tr} ns. Each gate has a delay of about 1 ns. What state does the latch end in?
        figures: *nor-latch
        choice:
          pick: key
          options:
            - id: high
              text: Certainly $Q = 1$ and $P = 0$
              why: 'The old 1 was erased when both outputs went low. @{key == "low" ? "The last input left active is the reset." : "Neither input outlasts the other to write a new value."}'
            - id: low
              text: Certainly $Q = 0$ and $P = 1$
              why: 'Reset has no built-in priority. @{key == "high" ? "It ends first, which leaves the set input acting alone." : "Both gates are released together, so either can win."}'
            - id: both
              text: Certainly $Q = 0$ and $P = 0$
              why: That lasts only while both inputs are 1. A NOR gate with two zeros at its inputs cannot stay at 0.
            - id: race
              text: Either stored value is possible
              why: A race needs the inputs to fall almost together. Here one acts alone for @{abs(ts - tr)} ns, which is ample time to settle.
        run:
          python: |
            ends = set()
            for order in ("qp", "pq"):
                q, p = 1, 0
                for t in range(80):
                    for gate in order:
                        if gate == "q": q = int(not (t < @{tr} or p))
                        else: p = int(not (t < @{ts} or q))
                ends.add(q)
            print("race" if len(ends) == 2 else "high" if q else "low")
        steps:
          - title: Find the outputs during the fault
            text: |
              Each NOR gate has a 1 at an input, so $Q$ and $P$ are both 0. Nothing of the old state remains.
          - title: Look at the moment when that ends
            text: |
              At @{min(ts, tr)} ns, @{key == "race" ? "both gates see two zeros, so both outputs start to rise. Each rising output tries to force the other back down." : key == "low" ? "the lower gate sees two zeros, so its output rises. The latch now has an ordinary reset input." : "the upper gate sees two zeros, so its output rises. The latch now has an ordinary set input."}
          - title: Decide what is held afterward
            text: |
              @{key == "race" ? "Noise and tiny differences between the gates pick the winner, so the final state cannot be predicted." : key == "low" ? "The latch settles long before the reset ends, and it then holds a 0." : "The latch settles long before the set ends, and it then holds a 1."}
        takeaway: After the forbidden input, the input released last decides the state, and a tie is a race.
  - id: toggling-and-resetting
    title: Toggling and Resetting
    cards:
      - title: JK and T flip-flops
        text: |
          A **JK flip-flop** acts at each clock edge according to two inputs.

          | $J$ | $K$ | Action |
          |---|---|---|
          | 0 | 0 | Hold |
          | 0 | 1 | Reset to 0 |
          | 1 | 0 | Set to 1 |
          | 1 | 1 | Toggle |

          To **toggle** is to switch to the opposite value. A **T flip-flop** has one input, and it toggles when $T = 1$ and holds when $T = 0$. Starting from 0, the inputs 1, 0, 1 leave it at 1, 1, 0. Always use the values from just **before** the edge.
      - title: Two kinds of reset
        text: |
          A reset forces $Q$ to 0 and overrides the other inputs. An **asynchronous** reset acts at once, and for as long as it is active. A **synchronous** reset is looked at only on clock edges, like any other input. Ending either kind does not bring the old value back.

          Here both flip-flops start at 1 and have $D = 1$. Reset rises at 6 ns, but the synchronous one waits for the edge at 10 ns. Both load a 1 again at 20 ns.
        figures:
          - alt: The clock rises at 10 and 20 ns. Reset is high from 6 to 13 ns. The asynchronous output is low from 6 to 20 ns, and the synchronous output is low from 10 to 20 ns.
            plot: |
              x 0..25 "t (ns)" step=5
              y 0..8.5 bare
              ytick 7.5 "CLK"
              ytick 5.5 "Reset"
              ytick 3.5 "Async"
              ytick 1.5 "Sync"
              line 0,7 10,8 15,7 20,8 25,8 steps blue
              line 0,5 6,6 13,5 25,5 steps orange
              line 0,4 6,3 20,4 25,4 steps green
              line 0,2 10,1 20,2 25,2 steps purple
    problems:
      - id: five-jk-edges
        title: Five edges of a JK flip-flop
        skill: 3
        variants:
          - {J: [1, 0, 1, 1, 0], K: [0, 0, 1, 1, 1], q: [1, 1, 0, 1, 0], held: [1, 1, 1, 1, 0], swapped: [0, 0, 1, 0, 1]}
          - {J: [0, 1, 0, 1, 1], K: [1, 1, 0, 1, 0], q: [0, 1, 1, 0, 1], held: [0, 0, 0, 0, 1], swapped: [1, 0, 0, 1, 0]}
          - {J: [1, 1, 1, 0, 0], K: [1, 1, 0, 0, 1], q: [1, 0, 1, 1, 0], held: [0, 0, 1, 1, 0], swapped: [1, 0, 0, 0, 1]}
        let:
          act: 'map(1:5, f(k) = ["hold", "reset", "set", "toggle"][2 * J[k] + K[k] + 1])'
        prompt: |
          A JK flip-flop starts with $Q = 0$. The table gives its inputs at five clock edges. What is $Q$ after each edge?

          | Edge | $J$ | $K$ |
          |---|---|---|
          | 1 | @{J[1]} | @{K[1]} |
          | 2 | @{J[2]} | @{K[2]} |
          | 3 | @{J[3]} | @{K[3]} |
          | 4 | @{J[4]} | @{K[4]} |
          | 5 | @{J[5]} | @{K[5]} |
        choice:
          show: '@{it}'
          right: {value: q}
          wrong:
            - value: held
              why: That lets two ones cancel and hold the state. They make it toggle.
            - value: J
              why: That copies $J$ as a D flip-flop would, which misses both holding and toggling.
            - value: swapped
              why: That exchanges the inputs. It is $J$ that sets and $K$ that resets.
        verify: was = concat([0], answer); countOf(f(k) = answer[k] == J[k] * (1 - was[k]) + (1 - K[k]) * was[k], 1, 5) == 5
        steps:
          - title: Name the action at each edge
            text: |
              A lone $J$ sets, a lone $K$ resets, both toggle and neither holds. The five actions are @{act}.
          - title: Carry the state from edge to edge
            text: |
              Holding and toggling depend on the value left by the edge before.

              | Before | Action | After |
              |---|---|---|
              | 0 | @{act[1]} | @{q[1]} |
              | @{q[1]} | @{act[2]} | @{q[2]} |
              | @{q[2]} | @{act[3]} | @{q[3]} |
              | @{q[3]} | @{act[4]} | @{q[4]} |
              | @{q[4]} | @{act[5]} | @{q[5]} |
          - title: Check with a shortcut
            text: |
              From 0, the new state is simply $J$. From 1, it is the opposite of $K$. That rule also gives @{q}.
        takeaway: Turn each JK pair into an action, and apply it to the state that the previous edge left.
      - id: length-of-a-reset
        title: How long a reset lasts
        skill: 4
        variants:
          - {a: 13, b: 24}
          - {a: 12, b: 17}
          - {a: 16, b: 33}
        let:
          back: 10 * ceil(b / 10)
        prompt: |
          A D flip-flop starts with $Q = 1$, and its $D$ input stays at 1. It is triggered by rising clock edges at 10, 20, 30 and 40 ns. Its **asynchronous** reset is active from @{a} ns to @{b} ns. Ignoring delays, for how long is $Q = 0$?
        figures:
          - alt: The clock rises every 10 ns, starting at 10 ns. Reset is high from @{a} to @{b} ns.
            plot: |
              x 0..45 "t (ns)" step=5
              y 0..4.5 bare
              axes height=100
              ytick 3.5 "CLK"
              ytick 1.5 "Reset"
              line 0,3 10,4 15,3 20,4 25,3 30,4 35,3 40,4 45,4 steps blue
              line 0,1 @{a},2 @{b},1 45,1 steps orange
        number:
          answer: back - a
          unit: ns
          slips:
            - value: b - a
              why: That has $Q$ spring back when the reset ends. It stays at 0 until a clock edge loads the 1.
            - value: back - 10 * ceil(a / 10)
              why: That treats the reset as synchronous. An asynchronous reset does not wait for a clock edge.
        run:
          python: |
            q, low = 1, 0
            for t in range(1, 50):
                if @{a} <= t < @{b}: q = 0
                elif t % 10 == 0: q = 1
                low += 1 - q
            print(low)
        steps:
          - title: Find when the output falls
            text: |
              An asynchronous reset bypasses the clock, so $Q$ goes to 0 at @{a} ns.
          - title: Find when it can rise again
            text: |
              Ending the reset at @{b} ns only leaves a stored 0. The first clock edge after that, at @{back} ns, loads the 1 from $D$.
          - title: Measure the time between
            text: |
              The output stays low for @{back - b} ns longer than the reset pulse.
              $$@{back} - @{a} = @{back - a}\ \text{ns}$$
        takeaway: An asynchronous reset takes effect at once, but its result lasts until a clock edge stores something else.
      - id: toggle-with-feedback
        title: A T flip-flop that watches itself
        skill: 3
        kind: chain
        variants:
          - {X: [1, 1, 1, 0, 1], q: [1, 0, 1, 0, 1]}
          - {X: [0, 1, 0, 1, 1], q: [0, 1, 0, 1, 0]}
          - {X: [1, 0, 0, 1, 1], q: [1, 0, 0, 1, 0]}
        prompt: |
          This T flip-flop starts with $Q = 0$. At five successive clock edges, the input $X$ is @{X}. What is $Q$ after each edge?
        figures:
          - alt: An OR gate combines the input X with the flip-flop's own output Q, and drives its T input.
            circuit: |
              OR 0.5,0.75
              label 0.25,1 X
              wire 0.25,1 0.5,1
              wire 1.5,0.75 2,0.75
              box 2,0.5 3,1.75
              pin 2,0.75 T
              pin 2,1.5 [clock]
              pin 3,0.75 Q
              wire 1.75,1.5 2,1.5
              label 1.75,1.5 CLK
              wire 3,0.75 3.75,0.75
              label 3.75,0.75 Q
              wire 3.25,0.75 3.25,0 0.5,0 0.5,0.5
        choice:
          show: '@{it}'
          right: {value: q}
          wrong:
            - value: mod(cumsum(X), 2)
              why: That toggles only when $X = 1$. Through the OR gate, $Q = 1$ also causes a toggle.
            - value: sign(cumsum(X))
              why: That stores the gate's output, as a D flip-flop would. A 1 on $T$ flips the state.
            - value: X
              why: That copies $X$, which is right only while $Q$ is 0. Once $Q$ is 1, the next edge toggles it even if $X$ is 1.
        verify: was = concat([0], answer); countOf(f(k) = answer[k] == bitXor(was[k], bitOr(X[k], was[k])), 1, 5) == 5
        steps:
          - title: Work out the behavior from a stored 0
            text: |
              With $Q = 0$, the OR gate passes $X$ to $T$. The flip-flop goes to 1 if $X = 1$, and otherwise stays at 0.
          - title: Work out the behavior from a stored 1
            text: |
              With $Q = 1$, the OR gate makes $T = 1$ whatever $X$ is. The next edge always toggles it back to 0.
          - title: Step through the edges
            text: |
              Each row starts from the result of the row above.

              | Before | $X$ | $T$ | After |
              |---|---|---|---|
              | 0 | @{X[1]} | @{X[1]} | @{q[1]} |
              | @{q[1]} | @{X[2]} | @{max(q[1], X[2])} | @{q[2]} |
              | @{q[2]} | @{X[3]} | @{max(q[2], X[3])} | @{q[3]} |
              | @{q[3]} | @{X[4]} | @{max(q[3], X[4])} | @{q[4]} |
              | @{q[4]} | @{X[5]} | @{max(q[4], X[5])} | @{q[5]} |
        takeaway: With feedback, work out a flip-flop's input again from its present state before every edge.
      - id: two-resets-one-pulse
        title: One pulse and two flip-flops
        skill: 4
        kind: chain
        variants:
          - {a: 13, b: 17, t: 55, key: s1a0, s: 1, u: 0}
          - {a: 24, b: 36, t: 55, key: s0a0, s: 0, u: 0}
          - {a: 32, b: 37, t: 45, key: s0a1, s: 0, u: 1}
          - {a: 16, b: 24, t: 55, key: s1a1, s: 1, u: 1}
        let:
          after: floor(t / 10) - floor(b / 10)
          seen: floor(b / 10) > floor(a / 10)
          sync: 'seen ? "The pulse covers a clock edge, so the synchronous flip-flop is cleared at that edge and does not toggle there." : "The pulse covers no clock edge, so the synchronous flip-flop never sees it."'
          async: '"The asynchronous flip-flop is held at 0 throughout the pulse, so only the edges after it count."'
        prompt: |
          Two T flip-flops start at 0 with $T = 1$, and are clocked at 10, 20, 30, 40 and 50 ns. One has a synchronous reset, and the other has an asynchronous reset. Both resets are active only from @{a} ns to @{b} ns. Ignoring delays, what do they hold at @{t} ns?
        choice:
          pick: key
          options:
            - id: s0a0
              text: Synchronous 0, asynchronous 0
              why: '@{s != 0 ? sync : async}'
            - id: s0a1
              text: Synchronous 0, asynchronous 1
              why: '@{s != 0 ? sync : async}'
            - id: s1a0
              text: Synchronous 1, asynchronous 0
              why: '@{s != 1 ? sync : async}'
            - id: s1a1
              text: Synchronous 1, asynchronous 1
              why: '@{s != 1 ? sync : async}'
        run:
          python: |
            s = u = 0
            for now in range(1, @{t}):
                reset = @{a} <= now < @{b}
                if now % 10 == 0:
                    s, u = 0 if reset else 1 - s, 1 - u
                if reset:
                    u = 0
            print("s%da%d" % (s, u))
        steps:
          - title: Check whether the pulse includes a clock edge
            text: |
              @{sync}
          - title: Count the synchronous flip-flop's toggles
            text: |
              @{seen ? "After being cleared" : "From its starting 0"}, it toggles at @{plural(seen ? after : floor(t / 10), "edge")} before @{t} ns. That is an @{s == 1 ? "odd" : "even"} number, so it holds @{s}.
          - title: Count the asynchronous flip-flop's toggles
            text: |
              It needs no edge to be cleared, so it is 0 when the pulse ends at @{b} ns. It then toggles at @{plural(after, "edge")} before @{t} ns, and holds @{u}.
        takeaway: A synchronous reset works only if it is active at a clock edge.
      - id: add-a-reset
        title: Giving a T flip-flop a reset
        skill: 4
        kind: chain
        prompt: |
          A T flip-flop with output $Q$ has no reset pin. While $R = 0$, it should toggle at a clock edge if $E = 1$ and hold if $E = 0$. While $R = 1$, the edge must leave it at 0. Which input achieves this? A prime means NOT.
        choice:
          right: $T = R'E + RQ$
          wrong:
            - text: $T = R'E$
              why: Forcing the input to 0 resets a D flip-flop. A T flip-flop would just hold, even if it stored a 1.
            - text: $T = R'E + R$
              why: That toggles at every edge during the reset, so a stored 0 becomes 1.
            - text: $T = R'E + RQ'$
              why: That toggles a 0 and holds a 1, which makes $R$ a synchronous set.
        run:
          python: |
            from itertools import product
            for text, extra in [(" + RQ", "r & q"), ("", "0"), (" + R", "r"), (" + RQ'", "r & ~q")]:
                if all(q ^ (~r & e | eval(extra, dict(r=r, q=q))) == (0 if r else (q + e) % 2) for r, e, q in product((0, 1), repeat=3)):
                    print("$T = R'E" + text + "$")
        steps:
          - title: Handle normal operation
            text: |
              With $R = 0$, the flip-flop should toggle exactly when $E = 1$. That gives the term $R'E$.
          - title: Find how to reach 0 by toggling
            text: |
              A stored 1 must toggle, and a stored 0 must hold. So during a reset $T$ has to equal $Q$, which gives the term $RQ$.
          - title: Join the two cases
            text: |
              Only one applies at a time, so OR them.
              $$T = R'E + RQ$$
              This reset works through $T$, so it is synchronous.
        takeaway: A synchronous reset is just input logic that steers every state to 0 at the next edge.
  - id: excitation-and-conversion
    title: Excitation and Conversion
    cards:
      - title: Working backward from the change
        text: |
          A designer knows the present state $Q$ and the wanted next state $Q^+$, and must find the inputs. An **excitation table** lists them. A D flip-flop needs $D = Q^+$. A T flip-flop needs $T = 1$ exactly when the state must change.

          With two inputs, list every action that works. An SR flip-flop can stay at 0 by holding or by resetting. Both have $S = 0$, while $R$ may be either value. Such an input is a **don't-care**, written X.
      - title: One flip-flop imitating another
        text: |
          To convert a flip-flop, put gates in front of it. For each present state and each new input, find the wanted next state. Then find what the real flip-flop needs to get there.

          To make a T flip-flop act as a D:

          | $D$ | $Q$ | $Q^+$ | $T$ |
          |---|---|---|---|
          | 0 | 0 | 0 | 0 |
          | 0 | 1 | 0 | 1 |
          | 1 | 0 | 1 | 1 |
          | 1 | 1 | 1 | 0 |

          The last column is 1 when $D$ and $Q$ differ, so $T = D \oplus Q$.
    problems:
      - id: inputs-for-a-sequence
        title: Steering a T flip-flop
        skill: 5
        variants:
          - {q: [0, 1, 1, 0, 1]}
          - {q: [1, 1, 0, 0, 1]}
          - {q: [0, 0, 1, 0, 0]}
        let:
          T: abs(q[2:5] - q[1:4])
        prompt: |
          A T flip-flop now holds @{q[1]}. After the next four clock edges, it must hold @{q[2:5]}, in that order. What must $T$ be at those four edges?
        choice:
          show: '@{it}'
          right: {value: T}
          wrong:
            - value: q[2:5]
              why: That supplies the wanted states themselves, which suits a D flip-flop.
            - value: 1 - T
              why: That puts a 1 where the state stays the same. A 1 on $T$ makes it change.
            - value: q[1:4]
              why: That copies the state before each edge. The input depends on whether the next state differs from it.
        verify: mod(q[1] + cumsum(answer), 2) == q[2:5]
        steps:
          - title: Write the states with the starting value in front
            text: |
              The full sequence is @{q}. Each edge takes the flip-flop from one entry to the next.
          - title: Mark the edges where the state changes
            text: |
              A change needs $T = 1$, and no change needs $T = 0$.

              | From | To | $T$ |
              |---|---|---|
              | @{q[1]} | @{q[2]} | @{T[1]} |
              | @{q[2]} | @{q[3]} | @{T[2]} |
              | @{q[3]} | @{q[4]} | @{T[3]} |
              | @{q[4]} | @{q[5]} | @{T[4]} |
          - title: Check the end against the start
            text: |
              There are @{sum(T)} toggles, an @{mod(sum(T), 2) == 1 ? "odd" : "even"} number, so the last state should @{q[1] == q[5] ? "equal" : "differ from"} the first. It does.
        takeaway: A T input says whether to change, not what to become.
      - id: jk-excitation
        title: Inputs for each JK transition
        skill: 5
        prompt: |
          Match each transition of a JK flip-flop to the inputs that guarantee it. An X means that the input may be either 0 or 1.
        match:
          - left: From 0 to 0
            right: J is 0, K is X
            why: Holding and resetting both leave a 0, and both have $J = 0$.
          - left: From 0 to 1
            right: J is 1, K is X
            why: Setting and toggling both turn a 0 into a 1, and both have $J = 1$.
          - left: From 1 to 0
            right: J is X, K is 1
            why: Resetting and toggling both turn a 1 into a 0, and both have $K = 1$.
          - left: From 1 to 1
            right: J is X, K is 0
            why: Holding and setting both leave a 1, and both have $K = 0$.
        run:
          python: |
            for q, new in [(0, 0), (0, 1), (1, 0), (1, 1)]:
                ways = [(j, k) for j in (0, 1) for k in (0, 1) if [q, 0, 1, 1 - q][2 * j + k] == new]
                print("J is %s, K is %s" % tuple(v[0] if v[0] == v[1] else "X" for v in zip(*ways)))
        steps:
          - title: List the four actions
            text: |
              Written as $JK$, the input `00` holds, `01` resets, `10` sets and `11` toggles.
          - title: Try them all from a stored 0
            text: |
              The inputs `00` and `01` leave 0, while `10` and `11` give 1. Only $J$ matters.
          - title: Try them all from a stored 1
            text: |
              The inputs `01` and `11` give 0, while `00` and `10` leave 1. Only $K$ matters.
        takeaway: A JK flip-flop listens only to J when it holds 0, and only to K when it holds 1.
      - id: d-with-one-gate
        title: A D flip-flop with one added gate
        skill: 6
        kind: chain
        prompt: |
          What does this circuit do at each active clock edge?
        figures:
          - alt: An XNOR gate combines the input X with the flip-flop's own output Q, and drives its D input.
            circuit: |
              XNOR 0.5,0.75
              label 0.25,1 X
              wire 0.25,1 0.5,1
              wire 1.5,0.75 2,0.75
              box 2,0.5 3,1.75
              pin 2,0.75 D
              pin 2,1.5 [clock]
              pin 3,0.75 Q
              wire 1.75,1.5 2,1.5
              label 1.75,1.5 CLK
              wire 3,0.75 3.75,0.75
              label 3.75,0.75 Q
              wire 3.25,0.75 3.25,0 0.5,0 0.5,0.5
        choice:
          right: Toggles if $X = 0$, holds if $X = 1$
          wrong:
            - text: Holds if $X = 0$, toggles if $X = 1$
              why: That is what an XOR would give. The bubble makes this gate an XNOR.
            - text: Resets if $X = 0$, holds if $X = 1$
              why: That treats the gate as an AND. An XNOR also gives 1 when both inputs are 0.
            - text: Toggles if $X = 0$, resets if $X = 1$
              why: That treats the gate as a NOR. The extra curve makes it an XNOR, which gives 1 for two ones.
        run:
          python: |
            act = lambda x: ["resets", "holds", "toggles", "sets"][sum(w * (1 - (x ^ q)) for q, w in ((0, 2), (1, 1)))]
            print("%s if $X = 0$, %s if $X = 1$" % (act(0).title(), act(1)))
        steps:
          - title: Write the next state in terms of the gate
            text: |
              A D flip-flop stores whatever is at its input. The gate is an XNOR, so the next state is 1 exactly when $X$ and $Q$ agree.
          - title: Fix the input low
            text: |
              With $X = 0$, a stored 0 agrees and becomes 1, while a stored 1 disagrees and becomes 0. The state toggles.
          - title: Fix the input high
            text: |
              With $X = 1$, a stored 1 agrees and stays 1, while a stored 0 stays 0. The circuit is a T flip-flop with an active-low input.
        takeaway: To identify a converted flip-flop, fix its input and see what happens to a stored 0 and a stored 1.
      - id: unfamiliar-flip-flop
        title: Excitation for an unfamiliar part
        skill: 5
        kind: chain
        variants:
          - {a: 1, b: 0, key: n0, acts: toggling and resetting, codes: '00, 10', pin: N, v: 0, other: M}
          - {a: 0, b: 1, key: m0, acts: toggling and setting, codes: '00, 01', pin: M, v: 0, other: N}
          - {a: 1, b: 1, key: n1, acts: setting and holding, codes: '01, 11', pin: N, v: 1, other: M}
          - {a: 0, b: 0, key: m1, acts: resetting and holding, codes: '10, 11', pin: M, v: 1, other: N}
        prompt: |
          A flip-flop with inputs $M$ and $N$ acts as follows at a clock edge.

          | $M$ | $N$ | Action |
          |---|---|---|
          | 0 | 0 | Toggle |
          | 0 | 1 | Set to 1 |
          | 1 | 0 | Reset to 0 |
          | 1 | 1 | Hold |

          It now stores @{a}. Which condition guarantees that it stores @{b} after the next edge?
        choice:
          pick: key
          options:
            - id: m0
              text: $M = 0$, with any $N$
              why: That allows toggling or setting. Those agree only when they take a 0 to a 1.
            - id: m1
              text: $M = 1$, with any $N$
              why: That allows resetting or holding. Those agree only when they keep a 0 at 0.
            - id: n0
              text: $N = 0$, with any $M$
              why: That allows toggling or resetting. Those agree only when they take a 1 to a 0.
            - id: n1
              text: $N = 1$, with any $M$
              why: That allows setting or holding. Those agree only when they keep a 1 at 1.
        verify: 'next = [1 - a, 1, 0, a]; rows = answer == "m0" ? [1, 2] : answer == "m1" ? [3, 4] : answer == "n0" ? [1, 3] : [2, 4]; next[rows[1]] == b and next[rows[2]] == b'
        steps:
          - title: Try every action on the present state
            text: |
              From @{a}, toggling gives @{1 - a}, setting gives 1, resetting gives 0 and holding gives @{a}.
          - title: Keep the actions that reach the goal
            text: |
              The two that leave @{b} are @{acts}. Written as $MN$, their inputs are `@{codes}`.
          - title: Find what those inputs share
            text: |
              Both have $@{pin} = @{v}$. They cover both values of $@{other}$, so that input is a don't-care.
        takeaway: An excitation entry keeps the input on which all the workable actions agree.
      - id: jk-from-t
        title: A JK flip-flop from a T
        skill: 6
        kind: chain
        prompt: |
          You need a JK flip-flop, but you have only gates and a T flip-flop with output $Q$. Which logic should drive its input? A prime means NOT.
        choice:
          right: $T = JQ' + KQ$
          wrong:
            - text: $T = JQ' + K'Q$
              why: That is the next state, which would suit a D flip-flop. On a T input, it would flip a 1 that should be held.
            - text: $T = J + K$
              why: That toggles on any request, so setting a flip-flop that already holds 1 would clear it.
            - text: $T = JQ + KQ'$
              why: That lets $J$ act only on a stored 1, so $J$ would reset and $K$ would set.
        run:
          python: |
            from itertools import product
            forms = [("JQ' + KQ", "j & ~q | k & q"), ("JQ' + K'Q", "j & ~q | ~k & q"), ("J + K", "j | k"), ("JQ + KQ'", "j & q | k & ~q")]
            for text, code in forms:
                if all(q ^ eval(code, dict(j=j, k=k, q=q)) == [q, 0, 1, 1 - q][2 * j + k] for j, k, q in product((0, 1), repeat=3)):
                    print("$T = " + text + "$")
        steps:
          - title: Ask when a stored 0 must change
            text: |
              A JK flip-flop leaves 0 when told to set or to toggle, which is whenever $J = 1$. That case is $JQ'$.
          - title: Ask when a stored 1 must change
            text: |
              It leaves 1 when told to reset or to toggle, which is whenever $K = 1$. That case is $KQ$.
          - title: Toggle in exactly those cases
            text: |
              The T input must be 1 for every change and 0 otherwise.
              $$T = JQ' + KQ$$
              With $J$ and $K$ both 1, this is $Q' + Q$, so it always toggles, as it should.
        takeaway: To drive a T flip-flop, write down the conditions under which its state must change.
