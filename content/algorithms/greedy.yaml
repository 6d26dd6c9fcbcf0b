skills:
  - Schedule the most intervals by earliest finish, and justify the rule
  - Find an input on which a greedy rule fails
  - Fill a fractional knapsack by value per unit of weight
  - Build a Huffman code and measure what it saves
  - Trace Kruskal's algorithm and reason from its order
  - Grow a minimum spanning tree with Prim's algorithm
lessons:
  - id: when-greed-works
    title: When Greed Works
    cards:
      - title: Free the room as early as possible
        text: |
          A **greedy** algorithm makes the choice that looks best now and never goes back.

          To fit the most meetings into one room, sort them by **finish time**. Take each one that starts no earlier than the end of the last one taken.

          Here Q finishes first, so it is taken. P overlaps it and is skipped, and R fits. The rule is safe by an **exchange argument**: any best schedule can swap its opening meeting for the greedy one without losing anything.
        figures:
          - alt: On a time line, P runs from 0 to 5, Q from 1 to 3, and R from 4 to 7.
            diagram: |
              numberline 0..8
              rect 0,1.2 5,1.8 "P" gray fill
              rect 1,0.4 3,1 "Q" orange fill
              rect 4,0.4 7,1 "R" orange fill
      - title: One bad input refutes a rule
        text: |
          Many natural greedy rules are wrong. A **counterexample** is an input on which you can show both what the rule produces and a strictly better answer. Look for a small case in which the tempting first choice spoils several later ones.

          Suppose that we pay with coins of 1, 7 and 10, always taking the largest that fits. For 14, that gives a 10 and four 1s, while two 7s would do. An input on which the rule happens to succeed proves nothing.
    problems:
      - id: meetings-by-finish-time
        title: The meetings that get the room
        skill: 1
        prompt: |
          The bars show seven requests for one room. A meeting may start at the moment when another ends. Which meetings does the earliest-finish-time rule select?
        figures:
          - alt: On a time line, A runs from 0 to 5, B from 1 to 3, C from 3 to 7, D from 6 to 8, E from 7 to 10, F from 9 to 13, and G from 10 to 12.
            diagram: |
              numberline 0..13
              rect 0,3 5,4 "A" blue fill
              rect 6,3 8,4 "D" blue fill
              rect 9,3 13,4 "F" blue fill
              rect 1,1.8 3,2.8 "B" blue fill
              rect 7,1.8 10,2.8 "E" blue fill
              rect 3,0.6 7,1.6 "C" blue fill
              rect 10,0.6 12,1.6 "G" blue fill
        choice:
          right: B, C, E, G
          wrong:
            - text: A, D, F
              why: That takes the earliest start each time. A starts first but holds the room until 5.
            - text: B, D, G
              why: That takes the shortest meetings. D is short, but it blocks both C and E.
            - text: B, C, E, F
              why: F starts before G, but it overlaps E, which runs until 10.
        run:
          python: |
            from itertools import combinations
            t = dict(A=(0, 5), B=(1, 3), C=(3, 7), D=(6, 8), E=(7, 10), F=(9, 13), G=(10, 12))
            fits = [c for k in range(8) for c in combinations(t, k) if all(t[a][1] <= t[b][0] for a, b in zip(c, c[1:]))]
            for c in fits:
                if len(c) == len(fits[-1]): print(*c, sep=", ")
        steps:
          - title: List the requests by their right ends
            text: |
              In order of finishing, they are B, A, C, D, E, G, F. Take B, which frees the room at 3.
          - title: Compare each start with the last accepted finish
            text: |
              A starts before 3 and is skipped. C starts at 3 and holds the room until 7, so D is skipped too.
          - title: Continue to the end of the list
            text: |
              E runs from 7 to 10 and G from 10 to 12. F starts at 9, which is too early, so the selection is B, C, E, G.
        takeaway: Sort by finish time, and use each start time only to test whether the interval still fits.
      - id: defeat-shortest-first
        title: Testing the shortest-first rule
        skill: 2
        prompt: |
          To book as many meetings as possible, a rule repeatedly accepts the **shortest** request that overlaps none already accepted. Each option lists three requests by their start and end times. On which does the rule book fewer than it could?
        choice:
          right: 1–6, 5–8, 7–12
          wrong:
            - text: 1–12, 2–4, 6–9
              why: That defeats the earliest-start rule. Shortest-first takes both small meetings, which is the best possible.
            - text: 1–3, 2–7, 8–12
              why: The shortest request blocks only one other, so the rule still books two, which is the best possible.
            - text: 1–7, 5–8, 6–13
              why: The shortest request blocks both others, but they also overlap each other, so one is the best possible.
        run:
          python: |
            from itertools import combinations
            def ok(c): return all(a[1] <= b[0] or b[1] <= a[0] for a, b in combinations(c, 2))
            for text in ["1–6, 5–8, 7–12", "1–12, 2–4, 6–9", "1–3, 2–7, 8–12", "1–7, 5–8, 6–13"]:
                t, got = [tuple(map(int, p.split("–"))) for p in text.split(", ")], []
                for m in sorted(t, key=lambda m: m[1] - m[0]):
                    if ok(got + [m]): got.append(m)
                if any(ok(c) for c in combinations(t, len(got) + 1)): print(text)
        steps:
          - title: Say what would make the opening choice a mistake
            text: |
              The shortest request must block two others that could have been booked together. Blocking just one is an even trade.
          - title: Find the sets in which it blocks two
            text: |
              That happens only in the two sets whose shortest request is 5–8.
          - title: Check that a better schedule exists
            text: |
              The requests 1–7 and 6–13 clash with each other anyway. But 1–6 and 7–12 do not, so there the rule books one meeting where two would fit.
        takeaway: A counterexample needs a feasible answer that beats the greedy one, not just a greedy result that looks poor.
      - id: meetings-with-turnaround
        title: Meetings with time to reset the room
        skill: 1
        kind: chain
        variants:
          - {g: 1, taken: ['1–3', '4–6', '7–9', '11–13', '14–16'], free: [4, 7, 10, 14, 17]}
          - {g: 2, taken: ['1–3', '6–7', '9–11', '14–16'], free: [5, 9, 13, 18]}
          - {g: 4, taken: ['1–3', '7–9', '14–16'], free: [7, 13, 20]}
        prompt: |
          A studio has these requests, given as start and end hours.

          9–11, 0–8, 4–6, 14–16, 1–3, 7–9, 11–13, 6–7

          It needs a gap of at least @{plural(g, "hour")} between the end of one booking and the start of the next. What is the greatest number of requests that it can accept?
        number:
          answer: count(taken)
          slips:
            - value: '7'
              why: That allows bookings to run back to back, with no time to reset the studio.
        run:
          python: |
            from itertools import combinations
            t = sorted([(9, 11), (0, 8), (4, 6), (14, 16), (1, 3), (7, 9), (11, 13), (6, 7)])
            print(max(k for k in range(9) for c in combinations(t, k) if all(b[0] - a[1] >= @{g} for a, b in zip(c, c[1:]))))
        steps:
          - title: Fold the gap into the bookings
            text: |
              Treat each booking as ending @{plural(g, "hour")} later. The problem is then ordinary interval scheduling, so the earliest-finish rule is still optimal.
          - title: Sort by finish time
            text: |
              Every end moves equally, so the order is 1–3, 4–6, 6–7, 0–8, 7–9, 9–11, 11–13, 14–16.
          - title: Take each request that starts once the studio is ready
            text: |
              That accepts @{taken}, after which the studio is ready at hours @{free}. So @{count(taken)} requests fit.
        takeaway: Reshape a new constraint into the standard problem, and the standard greedy proof carries over.
      - id: first-amount-greedy-misses
        title: Where greedy change first goes wrong
        skill: 2
        kind: chain
        variants:
          - {a: 5, b: 8}
          - {a: 4, b: 9}
          - {a: 5, b: 12}
        let:
          q: ceil(b / a)
          N: q * a
        prompt: |
          A machine has unlimited tokens worth 1, @{a} and @{b}. It pays an amount by repeatedly giving the largest token that fits. What is the **smallest** amount for which it gives more tokens than necessary?
        number:
          answer: N
          slips:
            - value: a + b
              why: The machine pays that with two tokens, @{b} and @{a}, which cannot be beaten.
            - value: N - 1
              why: The machine uses small tokens there, but avoiding the @{b} would take @{q + a - 2} tokens in place of @{N - b}.
        run:
          python: |
            best = [0]
            for n in range(1, 99):
                best.append(1 + min(best[n - c] for c in (1, @{a}, @{b}) if c <= n))
                if best[n] < n // @{b} + sum(divmod(n % @{b}, @{a})): break
            print(n)
        steps:
          - title: Find which choice could be a mistake
            text: |
              With only 1 and @{a} available, taking the @{a} is always right, since it replaces @{a} small tokens. So the first failure comes from taking the @{b} when it is better left out.
          - title: Compare paying with it and without it
            text: |
              At @{b}, the machine's single token is best. From there to @{N - 1}, both ways of paying just add a 1 for each extra unit, so the machine stays ahead.
          - title: Test the next multiple of the middle token
            text: |
              At @{N}, the payment without the @{b} drops to @{q} tokens of @{a}. The machine gives the @{b} and @{N - b} tokens of 1, which is @{N - b + 1} in all. So @{N} is the first failure.
        takeaway: To break a greedy rule, look for an input where its biggest step leaves an awkward remainder.
      - id: exchange-argument
        title: Why the earliest finish is safe
        skill: 1
        kind: chain
        prompt: |
          Let $g$ be the request that finishes earliest. Arrange this proof that some largest set of nonoverlapping meetings contains $g$.
        order:
          - text: Take any largest valid set $S$, and call its earliest meeting $m$.
            why: The proof needs a best solution to modify, and a name for the meeting to replace.
          - text: By its definition, $g$ ends no later than $m$.
            why: This compares the greedy choice with the meeting that was just named.
          - text: The rest of $S$ starts once $m$ is over, and hence once $g$ is over.
            why: This uses the comparison of the two finish times.
          - text: Replacing $m$ with $g$ in $S$ creates no overlap.
            why: This holds because the other meetings were shown to start late enough.
          - text: That valid set is as large as $S$, so it is a largest one containing $g$.
            why: Size settles the matter only once the new set is known to be valid.
        steps:
          - title: Start from a solution that is known to be best
            text: |
              We cannot assume that it contains $g$. So take any largest set $S$, and aim to trade its earliest meeting $m$ for $g$.
          - title: Use the greedy rule to show that the trade is legal
            text: |
              No request ends before $g$ does. Every other meeting of $S$ already waits for $m$ to end, so none can clash with $g$.
          - title: Show that the trade loses nothing
            text: |
              One meeting leaves and one joins, so the size is unchanged. The same argument then applies to the requests that start once $g$ is over.
        takeaway: An exchange argument edits an optimal solution toward the greedy one while keeping it valid and no worse.
  - id: knapsacks-and-codes
    title: Fractions and Huffman Codes
    cards:
      - title: Spend capacity where it earns most
        text: |
          In the **fractional knapsack** problem, any part of an item can be taken, for the same part of its value. Each unit of capacity should go to the best **value per unit of weight** still available.

          Suppose that a bag holds 5 kg. One item is 4 kg and worth 20, and another is 2 kg and worth 16. Their rates are 5 and 8 per kilogram. Take all of the second and 3 kg of the first, for $16 + 3 \times 5 = 31$. At most one item needs to be split.
      - title: Merge the two rarest
        text: |
          In a **prefix code**, no codeword begins another. The symbols are the leaves of a binary tree, and a leaf's depth is the length of its codeword.

          **Huffman's algorithm** minimizes the total number of bits. It repeatedly joins the **two lightest** trees, and the new tree competes with their combined weight.

          With counts of 1, 2 and 4, it joins 1 and 2, and then 3 and 4. The message takes $1 \times 2 + 2 \times 2 + 4 \times 1 = 10$ bits. That is also the sum of the merged weights, $3 + 7$.
        figures:
          - alt: The root 7 has an inner node 3 and a leaf 4 as its children. The node 3 has the leaves 1 and 2.
            graph: |
              graph {
                tree=binary
                7 -- 3; 7 -- 4; 3 -- 1; 3 -- 2
                1 [shape=square]; 2 [shape=square]; 4 [shape=square]
              }
    problems:
      - id: best-load-of-spices
        title: The most valuable load of spices
        skill: 3
        variants:
          - {W: 15}
          - {W: 18}
          - {W: 13}
        prompt: |
          A trader can carry @{W} kg and may take any part of each sack, for the same part of its value. What is the greatest value that she can carry?

          | Sack | Weight (kg) | Value (\$) |
          |---|---|---|
          | Cumin | 12 | 144 |
          | Clove | 4 | 80 |
          | Ginger | 3 | 27 |
          | Pepper | 6 | 90 |
        number:
          answer: 170 + 12 * (W - 10)
          unit: $
          slips:
            - value: 144 + 15 * (W - 12)
              why: That starts with the most valuable sack. Cumin is worth the most only because there is so much of it.
            - value: 197 + 12 * (W - 13)
              why: That starts with the lightest sack. Each kilogram of ginger displaces a more valuable kilogram of cumin.
        run:
          python: |
            print(max(144 * a // 12 + 80 * b // 4 + 27 * c // 3 + 90 * d // 6 for a in range(13) for b in range(5) for c in range(4) for d in range(7) if a + b + c + d <= @{W}))
        steps:
          - title: Find what a kilogram of each is worth
            text: |
              Dividing value by weight gives \$20 for clove, \$15 for pepper, \$12 for cumin and \$9 for ginger.
          - title: Take whole sacks in that order while they fit
            text: |
              Clove and pepper weigh 10 kg and are worth \$170. That leaves @{W - 10} kg, which is too little for all the cumin.
          - title: Fill the rest with part of the next sack
            text: |
              Part of the cumin still earns more than ginger would.
              $$170 + @{W - 10} \times 12 = \$@{170 + 12 * (W - 10)}$$
        takeaway: When items can be split, rank them by value per unit of weight and ignore their sizes.
      - id: huffman-code-lengths
        title: Codeword lengths for six symbols
        skill: 4
        prompt: |
          A binary Huffman code is built for these counts. Match each symbol to the length of its codeword.

          | Symbol | Count |
          |---|---|
          | A | 2 |
          | B | 3 |
          | C | 6 |
          | D | 7 |
          | E | 9 |
          | F | 20 |
        match:
          - left: The codeword for B
            right: 4 bits
            why: It takes part in the merges that make 5, 11, 27 and 47.
          - left: The codeword for E
            right: 3 bits
            why: It takes part in the merges that make 16, 27 and 47.
          - left: The codeword for F
            right: 1 bit
            why: It is heavier than both 11 and 16, so it waits for the last merge.
        run:
          python: |
            trees, depth = [(2, "A"), (3, "B"), (6, "C"), (7, "D"), (9, "E"), (20, "F")], ""
            while len(trees) > 1:
                a, b, *trees = sorted(trees)
                trees.append((a[0] + b[0], a[1] + b[1]))
                depth += trees[-1][1]
            for s in "BEF": print(depth.count(s), "bit" + "s" * (depth.count(s) > 1))
        steps:
          - title: Join the two lightest trees, and then choose afresh
            text: |
              A and B make 5. That is still the lightest, so it joins C to make 11. Now 7 and 9 are the lightest, so D and E make 16.
          - title: Finish the merges
            text: |
              Of 11, 16 and 20, the two lightest make 27. That joins F at the root.
            figures:
              - alt: The root 47 has children F and 27. The 27 has children 11 and 16. The 11 has children 5 and C, the 5 has A and B, and the 16 has D and E.
                graph: |
                  graph {
                    tree=binary
                    47 -- F; 47 -- 27; 27 -- 11; 27 -- 16; 11 -- 5; 11 -- C; 5 -- A; 5 -- B; 16 -- D; 16 -- E
                    A [shape=square]; B [shape=square]; C [shape=square]; D [shape=square]; E [shape=square]; F [shape=square]
                  }
          - title: Read each leaf's depth
            text: |
              F is 1 edge below the root, E is 3 and B is 4. No symbol gets 2 bits, not even the second most common.
        takeaway: A symbol's codeword gains one bit for each merge in which its tree takes part.
      - id: huffman-bits-saved
        title: Bits saved over a fixed-length code
        skill: 4
        kind: chain
        variants:
          - {F: [10, 12, 15, 18, 45]}
          - {F: [5, 9, 11, 13, 32]}
          - {F: [7, 8, 10, 14, 61]}
        let:
          u: F[1] + F[2]
          v: F[3] + F[4]
          N: sum(F)
          H: 2 * (u + v) + N
        prompt: |
          A message uses five symbols, with the counts @{F}. How many fewer bits does it take in a binary Huffman code than in the shortest code that gives every symbol the same whole number of bits? Ignore the space for the code table.
        number:
          answer: 3 * N - H
          slips:
            - value: H
              why: That is the length of the Huffman encoding. It must be subtracted from the fixed-length total.
            - value: 3 * N - (3 * u + F[3] + v + N)
              why: That keeps adding the next symbol to one growing tree. After the first merge, @{F[3]} and @{F[4]} are both lighter than @{u}.
        run:
          python: |
            from itertools import product
            f = @{F}
            print(max(sum(c * (3 - n) for c, n in zip(f, lens)) for lens in product(range(1, 5), repeat=5) if sum(2 ** -n for n in lens) <= 1))
        steps:
          - title: Cost the fixed-length code
            text: |
              Two bits give only four codewords, so five symbols need 3 bits each. The message takes $3 \times @{N} = @{3 * N}$ bits.
          - title: Carry out the merges
            text: |
              @{F[1]} and @{F[2]} make @{u}. The two lightest are then @{F[3]} and @{F[4]}, which make @{v}. Those two trees make @{u + v}, which joins @{F[5]} to make @{N}.
          - title: Add up the merged weights
            text: |
              Each merge adds one bit to every occurrence below it.
              $$@{u} + @{v} + @{u + v} + @{N} = @{H}$$
          - title: Take the difference
            text: |
              The saving is $@{3 * N} - @{H} = @{3 * N - H}$ bits. All of it comes from the commonest symbol, which drops from 3 bits to 1.
        takeaway: The length of a Huffman encoding is the sum of the weights made by all its merges.
      - id: lightest-load-for-a-target
        title: The lightest load that reaches a target
        skill: 3
        kind: chain
        variants:
          - {T: 6000}
          - {T: 5400}
          - {T: 7200}
        prompt: |
          A hiker needs at least @{commas(T)} kcal and may pack any part of each food. What is the least mass that he can carry?

          | Food | Supply (g) | Total kcal |
          |---|---|---|
          | Crackers | 900 | 3,600 |
          | Nuts | 500 | 3,000 |
          | Raisins | 200 | 600 |
          | Chocolate | 400 | 2,000 |
        number:
          answer: 900 + (T - 5000) / 4
          unit: g
          slips:
            - value: T / 6
              why: That gets all the energy from nuts, but there are only 500 g of them.
            - value: '1800'
              why: That packs all the crackers. Only enough to reach the target is needed.
        verify: 'near(T, sum(sort(concat(ones([18]) * 200, ones([10]) * 300, ones([4]) * 150, ones([8]) * 250), "desc")[1:ceil(answer / 50)]))'
        steps:
          - title: Decide which grams are the most useful
            text: |
              Swapping a gram for one with more energy lets him carry less. So rank by kcal per gram: nuts 6, chocolate 5, crackers 4 and raisins 3.
          - title: Use up the best foods
            text: |
              All the nuts and chocolate weigh 900 g and give 5,000 kcal. That leaves @{commas(T - 5000)} kcal to find.
          - title: Cover the shortfall with the next best
            text: |
              The crackers can supply all of it, at 4 kcal per gram.
              $$900 + \frac{@{T - 5000}}{4} = @{900 + (T - 5000) / 4}\ \text{g}$$
        takeaway: The same ranking by value per unit of weight gives the most value for a weight and the least weight for a value.
      - id: count-for-one-bit
        title: Earning a one-bit codeword
        skill: 4
        kind: chain
        variants:
          - {F: [2, 3, 7, 9], story: '2 and 3 make 5, and then 5 and 7 make 12', u: 9, v: 12}
          - {F: [4, 5, 6, 8], story: '4 and 5 make 9, and then 6 and 8 make 14', u: 9, v: 14}
          - {F: [3, 6, 10, 15], story: '3 and 6 make 9, and then 9 and 10 make 19', u: 15, v: 19}
        prompt: |
          Four symbols have the counts @{F}. A fifth has the count $x$. What is the least integer $x$ for which Huffman's algorithm gives the fifth symbol a **one-bit** codeword, however ties are broken?
        number:
          answer: v + 1
          slips:
            - value: F[4] + 1
              why: Being the commonest symbol is not enough. It must also outweigh the merged tree of weight @{v}.
            - value: sum(F) + 1
              why: It need not outweigh all the others together. Once they form one tree, only the last merge is left.
            - value: v
              why: That ties with the tree of weight @{v}, so the symbol might be merged one round too early.
        run:
          python: |
            from itertools import combinations
            def depths(t):
                if len(t) == 1: return {t[0][1]}
                low, found = sum(sorted(w for w, d in t)[:2]), set()
                for a, b in combinations(range(len(t)), 2):
                    if t[a][0] + t[b][0] == low:
                        found |= depths([s for j, s in enumerate(t) if j not in (a, b)] + [(low, max(t[a][1], t[b][1]) + 1)])
                return found
            print(next(x for x in range(1, 99) if depths([(w, -9) for w in @{F}] + [(x, 0)]) == {1}))
        steps:
          - title: Translate the codeword's length into merges
            text: |
              One bit means that the symbol takes part only in the last merge. So it must never be among the two lightest trees before then.
          - title: Merge the other four until two trees remain
            text: |
              If $x$ stays out, @{story}. The three trees then weigh @{u}, @{v} and $x$.
          - title: Keep the symbol out of the next merge
            text: |
              It must be strictly the heaviest of the three, so $x > @{v}$. A count of @{v + 1} does that, and it also stays out of the earlier merges.
        takeaway: In Huffman's algorithm, a symbol competes with merged groups as well as with single symbols.
  - id: minimum-spanning-trees
    title: Minimum Spanning Trees
    cards:
      - title: Take the cheapest edge that joins two pieces
        text: |
          A **spanning tree** connects all $V$ vertices with $V - 1$ edges. A **minimum** one has the least total weight. However the vertices are split in two, a lightest edge across the split belongs to some minimum spanning tree.

          **Kruskal's algorithm** goes through the edges from lightest to heaviest, keeping each unless its ends are already connected. So a rejected edge is a heaviest edge of the cycle that it would close.

          Here it keeps 1 and 2, rejects 3 and keeps 5, for a total of 8.
        figures:
          - alt: A graph with weights PQ 5, PR 6, QR 3, QS 2 and RS 1. The edges PQ, QS and RS are highlighted.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                P [pos="0,0!"]; Q [pos="1.1,0.55!"]; R [pos="1.1,-0.55!"]; S [pos="2.2,0!"]
                P -- R [label=6]; Q -- R [label=3]
                edge [color=orange, style=bold]
                P -- Q [label=5]; Q -- S [label=2]; R -- S [label=1]
              }
      - title: Or grow one tree outward
        text: |
          **Prim's algorithm** starts from one vertex and repeatedly adds the lightest edge from **anywhere in its tree** to a vertex outside it.

          Each outside vertex has a **key**, the weight of its lightest single edge to the tree. The vertex with the least key joins, and its edges may lower the keys of its neighbors.

          Take the weights PQ 5, PR 6, QR 3, QS 2 and RS 1, and start at P. Q joins, and the key of R falls from 6 to 3. Then S joins, which lowers it to 1.
    problems:
      - id: kruskal-edge-order
        title: The edges that Kruskal's algorithm keeps
        skill: 5
        prompt: |
          Which edges does Kruskal's algorithm add to the spanning tree of this graph, in the order in which it adds them?
        figures:
          - alt: A graph with weights AB 3, AC 4, BC 1, BD 8, BE 7, CE 9, DE 5, DF 2 and EF 6.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="0.95,0.65!"]; C [pos="0.95,-0.65!"]; D [pos="2.25,0.65!"]; E [pos="2.25,-0.65!"]; F [pos="3.2,0!"]
                A -- B [label=3]; A -- C [label=4]; B -- C [label=1]; B -- D [label=8]; B -- E [label=7]
                C -- E [label=9]; D -- E [label=5]; D -- F [label=2]; E -- F [label=6]
              }
        choice:
          right: BC, DF, AB, DE, BE
          wrong:
            - text: BC, DF, AB, AC, DE
              why: Those are the five lightest edges, but AC closes a cycle, and the two halves are left apart.
            - text: BC, AB, BE, DE, DF
              why: That keeps the edges connected as it goes, as Prim's algorithm does. Kruskal's takes DF long before it touches the rest.
            - text: BC, DF, AB, DE, EF
              why: By the time that EF is examined, E and F are already connected through D.
        run:
          python: |
            from itertools import combinations
            w = dict(AB=3, AC=4, BC=1, BD=8, BE=7, CE=9, DE=5, DF=2, EF=6)
            def spans(t):
                s = {"A"}
                for _ in t: s |= {v for edge in t if s & set(edge) for v in edge}
                return len(s) == 6
            print(*sorted(min(filter(spans, combinations(w, 5)), key=lambda t: sum(map(w.get, t))), key=w.get), sep=", ")
        steps:
          - title: Go through the edges from the lightest
            text: |
              BC, DF and AB each join separate pieces. That leaves A, B and C together, D and F together, and E alone.
          - title: Reject any edge that stays inside a piece
            text: |
              AC does, so it is rejected. DE brings in E, after which EF is inside a piece too.
          - title: Stop when one piece remains
            text: |
              BE, of weight 7, joins the two halves. Six vertices need five edges, so the result is BC, DF, AB, DE, BE.
        takeaway: Kruskal's algorithm grows several trees at once and rejects only the edges that would close a cycle.
      - id: prim-vertex-order
        title: The order in which Prim's tree grows
        skill: 6
        prompt: |
          Prim's algorithm starts at A. Put the other vertices in the order in which they join the tree.
        figures:
          - alt: A graph with weights AB 6, AC 4, BC 9, BD 8, BE 7, CE 3, DE 10, DF 1 and EF 11.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="0.95,0.65!"]; C [pos="0.95,-0.65!"]; D [pos="2.25,0.65!"]; E [pos="2.25,-0.65!"]; F [pos="3.2,0!"]
                A -- B [label=6]; A -- C [label=4]; B -- C [label=9]; B -- D [label=8]; B -- E [label=7]
                C -- E [label=3]; D -- E [label=10]; D -- F [label=1]; E -- F [label=11]
              }
        order:
          - text: C
            why: Its edge of weight 4 is the lighter of the two at A.
          - text: E
            why: The edge CE weighs 3, and the distance from A plays no part.
          - text: B
            why: The edge AB, of weight 6, is now the lightest that leaves the tree.
          - text: D
            why: BE is lighter than BD, but both of its ends are already in the tree.
          - text: F
            why: The edge DF is the lightest of all, but it becomes available only when D joins.
        run:
          python: |
            w, tree = dict(AB=6, AC=4, BC=9, BD=8, BE=7, CE=3, DE=10, DF=1, EF=11), {"A"}
            while len(tree) < 6:
                new = set(min((edge for edge in w if len(tree & set(edge)) == 1), key=w.get)) - tree
                tree |= new
                print(*new)
        steps:
          - title: Compare the edges that leave the start
            text: |
              AC, at 4, beats AB, at 6. With C in the tree, CE offers 3, so E joins next.
          - title: Keep the older edges in the running
            text: |
              The lightest edge onward from E weighs 7. But AB still leaves the tree and weighs only 6, so B joins through A.
          - title: Ignore edges with both ends inside
            text: |
              The choices are now BD at 8, DE at 10 and EF at 11. D joins, and then F follows by the edge of weight 1.
        takeaway: Prim's algorithm compares single edges leaving the whole tree, not just those at its newest vertex.
      - id: prim-keys-paused
        title: The keys in Prim's queue
        skill: 6
        prompt: |
          Prim's algorithm starts at A. Its tree now has **three** vertices, including A, and the keys have been updated for all three. Match each outside vertex to its key.
        figures:
          - alt: A graph with weights AB 2, AD 8, AE 6, BC 3, BE 7, BF 9, CF 5, DE 1 and EF 4.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,1.2!"]; B [pos="1.45,1.2!"]; C [pos="2.9,1.2!"]; D [pos="0,0!"]; E [pos="1.45,0!"]; F [pos="2.9,0!"]
                A -- B [label=2]; A -- D [label=8]; A -- E [label=6]; B -- C [label=3]; B -- E [label=7]
                B -- F [label=9]; C -- F [label=5]; D -- E [label=1]; E -- F [label=4]
              }
        match:
          - left: Vertex D
            right: '8'
            why: Its lighter edge leads to E, which is not in the tree yet.
          - left: Vertex E
            right: '6'
            why: The edge from B weighs 7, so it does not replace the earlier offer from A.
          - left: Vertex F
            right: '5'
            why: B offered 9, and then C offered a lighter edge.
        run:
          python: |
            w, tree = dict(AB=2, AD=8, AE=6, BC=3, BE=7, BF=9, CF=5, DE=1, EF=4), {"A"}
            def key(v): return min([w[edge] for edge in w if v in edge and tree & set(edge)] + [99])
            for _ in range(2): tree.add(min(set("ABCDEF") - tree, key=key))
            for v in "DEF": print(key(v))
        steps:
          - title: Find which vertices are in the tree
            text: |
              The lightest edge at A brings in B. Then BC, at 3, is the lightest that leaves the tree, so C joins.
          - title: Lower a key only for a lighter edge
            text: |
              A key is the weight of one edge into the tree, with nothing added to it.

              | After | D | E | F |
              |---|---|---|---|
              | A | 8 | 6 | ∞ |
              | B | 8 | 6 | 9 |
              | C | 8 | 6 | 5 |
          - title: Leave out the edges between outside vertices
            text: |
              DE and EF are lighter, but neither touches the tree. They will lower the keys only after F and then E have joined.
        takeaway: A key in Prim's algorithm is the lightest single edge from that vertex to the current tree.
      - id: widest-gap-between-clusters
        title: Keeping three clusters far apart
        skill: 5
        kind: chain
        variants:
          - {W: [2, 3, 4, 6, 9, 11, 13, 14, 16]}
          - {W: [1, 4, 5, 7, 12, 15, 17, 18, 20]}
          - {W: [3, 5, 6, 8, 10, 12, 19, 21, 23]}
        prompt: |
          Split these six vertices into **three** nonempty groups. The gap of a split is the weight of the lightest edge whose ends are in different groups. What is the largest possible gap?
        figures:
          - alt: A graph with weights AB @{W[1]}, BC @{W[2]}, AC @{W[3]}, EF @{W[4]}, BD @{W[5]}, DF @{W[6]}, DE @{W[7]}, CE @{W[8]} and BE @{W[9]}.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="0.95,0.65!"]; C [pos="0.95,-0.65!"]; D [pos="2.25,0.65!"]; E [pos="2.25,-0.65!"]; F [pos="3.2,0!"]
                A -- B [label=@{W[1]}]; A -- C [label=@{W[3]}]; B -- C [label=@{W[2]}]; B -- D [label=@{W[5]}]; B -- E [label=@{W[9]}]
                C -- E [label=@{W[8]}]; D -- E [label=@{W[7]}]; D -- F [label=@{W[6]}]; E -- F [label=@{W[4]}]
              }
        number:
          answer: W[5]
          slips:
            - value: W[4]
              why: That counts AC as one of three merges. Its ends are already together, so EF can be absorbed too.
            - value: W[6]
              why: That absorbs BD as well, which leaves only two groups.
        run:
          python: |
            from itertools import product
            w = dict(zip("AB BC AC EF BD DF DE CE BE".split(), @{W}))
            print(max(min(c for (u, v), c in w.items() if g[ord(u) - 65] != g[ord(v) - 65]) for g in product(range(3), repeat=6) if len(set(g)) == 3))
        steps:
          - title: Decide which edges must be hidden inside groups
            text: |
              The gap is set by the lightest edge left between groups. So merge along the lightest edges, as Kruskal's algorithm does, for as long as three groups remain.
          - title: Count only the edges that merge two groups
            text: |
              AB and BC leave four groups. AC is already inside one. EF then leaves three: A, B and C together, E and F together, and D alone.
          - title: Find the lightest edge that still crosses
            text: |
              It is BD, of weight @{W[5]}. A larger gap would need BD and all the lighter edges inside groups, which allows only two groups.
        takeaway: Stopping Kruskal's algorithm early gives the most widely separated clusters, and the next edge that it would keep is their gap.
      - id: tree-after-a-new-edge
        title: A new link in a cable network
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 8, c: 2, d: 4, g: 10, w: 5}
          - {a: 2, b: 9, c: 5, d: 3, g: 12, w: 7}
          - {a: 4, b: 11, c: 1, d: 5, g: 14, w: 6}
        let:
          T: a + b + c + d + g
        prompt: |
          The solid edges are a minimum spanning tree of a network whose other links are not shown. The dashed link from A to E, of weight @{w}, is now added to the network. What is the weight of the new minimum spanning tree?
        figures:
          - alt: Solid edges have weights AB @{a}, BC @{b}, CD @{c}, DE @{d} and CF @{g}. A dashed edge AE has weight @{w}.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0.5!"]; B [pos="0.9,1!"]; C [pos="2,1!"]; D [pos="2,0!"]; E [pos="0.9,0!"]; F [pos="3.1,1!"]
                A -- B [label=@{a}]; B -- C [label=@{b}]; C -- D [label=@{c}]; D -- E [label=@{d}]; C -- F [label=@{g}]
                A -- E [label=@{w}, style=dashed, color=orange]
              }
        number:
          answer: T + w - b
          slips:
            - value: T
              why: The new link is heavier than the tree edges at A and E, but it can replace any edge on the path between them.
            - value: T + w - g
              why: That drops the heaviest edge of the whole tree, which cuts F off. The dropped edge must lie on the new cycle.
            - value: T + w
              why: That keeps all six edges, which contain a cycle.
        run:
          python: |
            from itertools import combinations
            w = dict(AB=@{a}, BC=@{b}, CD=@{c}, DE=@{d}, CF=@{g}, AE=@{w})
            def spans(t):
                s = {"A"}
                for _ in t: s |= {v for edge in t if s & set(edge) for v in edge}
                return len(s) == 6
            print(min(sum(map(w.get, t)) for t in combinations(w, 5) if spans(t)))
        steps:
          - title: Decide whether the hidden links can matter
            text: |
              Kruskal's algorithm rejected each because its ends were already connected. One more link cannot undo that, so only the six edges shown are candidates.
          - title: Find the edge that is now rejected
            text: |
              The new link closes the cycle A, B, C, D, E. The last of its edges to be examined is the heaviest, BC, of weight @{b}.
          - title: Update the total
            text: |
              The old tree weighs $@{a} + @{b} + @{c} + @{d} + @{g} = @{T}$. Exchanging BC for AE gives
              $$@{T} - @{b} + @{w} = @{T - b + w}$$
        takeaway: To add an edge to a minimum spanning tree, drop the heaviest edge of the cycle that it closes.
