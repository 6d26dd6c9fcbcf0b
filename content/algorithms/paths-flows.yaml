skills:
  - Trace the estimates of Dijkstra's algorithm
  - Run Bellman-Ford passes and recognize negative cycles
  - Update and interpret the Floyd-Warshall matrix
  - Find augmenting paths in a residual network
  - Find maximum flows and minimum cuts
  - Model and solve bipartite matching as a flow
lessons:
  - id: paths-from-one-source
    title: Paths from One Source
    cards:
      - title: Settle the nearest vertex
        text: |
          Keep an **estimate** of each vertex's distance, 0 for the source and ∞ elsewhere. To **relax** an edge from $u$ to $v$ of weight $w$, lower $d(v)$ to $d(u) + w$ if that is smaller.

          **Dijkstra's algorithm** repeatedly **settles** the unsettled vertex with the least estimate and relaxes its outgoing edges. If no weight is negative, no later route can beat a settled estimate.

          Here settling P gives Q the estimate 2 and R the estimate 7. Settling Q lowers R to $2 + 3 = 5$.
        figures:
          - alt: A directed graph with weights P to Q 2, Q to R 3 and P to R 7.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                P [pos="0,0!"]; Q [pos="1,0.7!"]; R [pos="2,0!"]
                P -> Q [label=2]; Q -> R [label=3]; P -> R [label=7]
              }
      - title: Relax everything, repeatedly
        text: |
          The **Bellman-Ford algorithm** allows negative weights. Each **pass** relaxes every edge in a fixed order, using the latest estimates. A distance is correct once the edges of its shortest path have been relaxed in path order.

          For a path P, Q, R, relaxing QR before PQ needs two passes, while the other order needs one. A shortest path need not repeat a vertex, so it has at most $V - 1$ edges, and that many passes are enough.

          If one more pass still lowers an estimate, the source can reach a **negative cycle**, whose weights add up to less than 0.
    problems:
      - id: dijkstra-settling-order
        title: The order in which vertices are settled
        skill: 1
        prompt: |
          Dijkstra's algorithm starts at S. Put the other vertices in the order in which it settles them.
        figures:
          - alt: A directed graph with weights S to A 7, S to B 2, B to A 3, B to D 4, A to C 2, D to C 5, C to E 1 and D to E 6.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="0.95,0.6!"]; B [pos="0.95,-0.6!"]; C [pos="2.25,0.6!"]; D [pos="2.25,-0.6!"]; E [pos="3.2,0!"]
                S -> A [label=7]; S -> B [label=2]; B -> A [label=3]; B -> D [label=4]
                A -> C [label=2]; D -> C [label=5]; C -> E [label=1]; D -> E [label=6]
              }
        order:
          - text: B
            why: Its estimate of 2 beats the 7 of A.
          - text: A
            why: The route through B lowers it to 5, just ahead of D at 6.
          - text: D
            why: Its total of 6 beats the 7 of C, although the edge into C is lighter.
          - text: C
            why: It is at 7, while E is still at 12.
          - text: E
            why: It is the farthest, even after C lowers it to 8.
        run:
          python: |
            w = dict(SA=7, SB=2, BA=3, BD=4, AC=2, DC=5, CE=1, DE=6)
            def d(v): return min((d(edge[0]) + c for edge, c in w.items() if edge[1] == v), default=0)
            print(*sorted("ABCDE", key=d), sep="\n")
        steps:
          - title: Relax the edges out of the source
            text: |
              A gets the estimate 7 and B gets 2, so B is settled next.
          - title: Always settle the least total so far
            text: |
              Each new estimate is the settled distance plus one edge.

              | Settled | Estimates waiting |
              |---|---|
              | B at 2 | A 5, D 6 |
              | A at 5 | D 6, C 7 |
              | D at 6 | C 7, E 12 |
              | C at 7 | E 8 |
          - title: Check that the distances never fall
            text: |
              The order B, A, D, C, E has the distances 2, 5, 6, 7 and 8.
        takeaway: Dijkstra's algorithm settles vertices in order of their total distance from the source.
      - id: estimate-before-settling
        title: An estimate partway through
        skill: 1
        variants:
          - {a: 2, b: 3, p: 12, q: 7, c: 2, r: 1}
          - {a: 1, b: 4, p: 15, q: 9, c: 3, r: 2}
          - {a: 3, b: 1, p: 13, q: 6, c: 2, r: 3}
        prompt: |
          Dijkstra's algorithm starts at S. It has settled **three** vertices, including S, and relaxed their outgoing edges. What is its estimate for T at this moment?
        figures:
          - alt: A directed graph with weights S to A @{a}, S to B 8, A to B @{b}, A to T @{p}, B to T @{q}, B to C @{c} and C to T @{r}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="1.1,0.65!"]; B [pos="1.1,-0.65!"]; T [pos="2.7,0.65!"]; C [pos="2.7,-0.65!"]
                S -> A [label=@{a}]; S -> B [label=8]; A -> B [label=@{b}]; A -> T [label=@{p}]
                B -> T [label=@{q}]; B -> C [label=@{c}]; C -> T [label=@{r}]
              }
        number:
          answer: a + b + q
          slips:
            - value: a + b + c + r
              why: That is the final distance. It uses the edge out of C, which has not been settled yet.
            - value: a + p
              why: That keeps the first estimate that T received. Settling B lowers it.
            - value: 8 + q
              why: That uses the first estimate for B, but the route through A lowered it before it was settled.
        run:
          python: |
            w, d, done = dict(SA=@{a}, SB=8, AB=@{b}, AT=@{p}, BT=@{q}, BC=@{c}, CT=@{r}), dict(S=0), set()
            for _ in range(3):
                u = min(set(d) - done, key=d.get)
                done.add(u)
                for (s, t), c in w.items():
                    if s == u: d[t] = min(d.get(t, 99), d[u] + c)
            print(d["T"])
        steps:
          - title: Find the second vertex to be settled
            text: |
              S gives A the estimate @{a} and B the estimate 8, so A is next.
          - title: Relax its edges
            text: |
              B falls to $@{a} + @{b} = @{a + b}$, and T gets $@{a} + @{p} = @{a + p}$. So B is the third vertex settled.
          - title: Relax the third vertex's edges and stop
            text: |
              T falls to $@{a + b} + @{q} = @{a + b + q}$. C gets @{a + b + c}, but its own edge to T is not relaxed until C is settled.
        takeaway: An estimate in Dijkstra's algorithm is the best route whose earlier vertices are all settled.
      - id: one-bellman-ford-pass
        title: Estimates after a single pass
        skill: 2
        prompt: |
          Bellman-Ford starts from S, and every update takes effect at once. Each pass relaxes the edges in the order SA, AC, SB, BA, CD, BD, where SA is the edge from S to A.

          Match each vertex to its estimate after **one** pass.
        figures:
          - alt: A directed graph with weights S to A 4, S to B 5, B to A −3, A to C 3, C to D 1 and B to D 6.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="1.1,0.6!"]; B [pos="1.1,-0.6!"]; C [pos="2.6,0.6!"]; D [pos="2.6,-0.6!"]
                S -> A [label=4]; S -> B [label=5]; B -> A [label="−3"]; A -> C [label=3]; C -> D [label=1]; B -> D [label=6]
              }
        match:
          - left: Vertex A
            right: '2'
            why: It gets 4 from S, and then the negative edge from B lowers it.
          - left: Vertex B
            right: '5'
            why: Its only incoming edge is the one from S.
          - left: Vertex C
            right: '7'
            why: AC is relaxed while A is still at 4.
          - left: Vertex D
            right: '8'
            why: It builds on the 7 at C, which beats 11 through B.
        run:
          python: |
            d = dict(S=0, A=99, B=99, C=99, D=99)
            for (u, v), c in dict(SA=4, AC=3, SB=5, BA=-3, CD=1, BD=6).items(): d[v] = min(d[v], d[u] + c)
            for v in "ABCD": print(d[v])
        steps:
          - title: Relax the edges strictly in the given order
            text: |
              SA sets A to 4, and AC at once uses that to set C to $4 + 3 = 7$. SB sets B to 5.
          - title: See what the negative edge changes
            text: |
              BA lowers A to $5 - 3 = 2$. AC has already had its turn, so C stays at 7 until the next pass.
          - title: Finish the pass
            text: |
              CD sets D to $7 + 1 = 8$. BD offers $5 + 6 = 11$, which is no better.
        takeaway: Within one pass, an improvement spreads only along edges that come later in the order.
      - id: weight-before-a-negative-cycle
        title: How low one weight can go
        skill: 2
        kind: chain
        variants:
          - {a: 4, b: 3, c: 6, d: 5}
          - {a: 5, b: 4, c: 7, d: 4}
          - {a: 6, b: 2, c: 9, d: 6}
        let:
          L: c - d + b
        prompt: |
          Bellman-Ford runs from A for three passes and then makes a fourth as a test. What is the **least** integer $x$ for which the fourth pass changes no estimate?
        figures:
          - alt: A directed graph with weights A to B @{a}, B to D @{b}, A to C @{c}, C to B −@{d}, and D to A x.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                C [pos="0,0!"]; A [pos="1.3,0.65!"]; B [pos="1.3,-0.65!"]; D [pos="2.6,0!"]
                A -> B [label=@{a}]; B -> D [label=@{b}]; A -> C [label=@{c}]; C -> B [label="−@{d}"]; D -> A [label=x, color=orange]
              }
        number:
          answer: -L
          slips:
            - value: -(a + b)
              why: That checks only the cycle with three edges. The one through C is lighter and turns negative sooner.
            - value: 1 - L
              why: That requires every cycle to be positive. A cycle of weight 0 lowers no estimate.
            - value: '0'
              why: Negative edges are allowed. The test fails only when a whole cycle is negative.
        run:
          python: |
            def quiet(x):
                d = dict(A=0, B=999, C=999, D=999)
                for _ in range(4):
                    old = dict(d)
                    for (u, v), c in dict(DA=x, BD=@{b}, CB=-@{d}, AC=@{c}, AB=@{a}).items(): d[v] = min(d[v], d[u] + c)
                return d == old
            print(min(filter(quiet, range(-30, 10))))
        steps:
          - title: Say what the extra pass detects
            text: |
              With four vertices, three passes settle all shortest paths. A fourth changes something exactly when A can reach a cycle of negative weight.
          - title: Find the lightest cycle
            text: |
              Every cycle runs from A to D and returns by the edge $x$. Going straight through B costs $@{a} + @{b} = @{a + b}$, but the detour through C costs only
              $$@{c} - @{d} + @{b} = @{L}$$
          - title: Keep that cycle from going below zero
            text: |
              We need $@{L} + x \ge 0$, so the least value is $x = @{-L}$.
        takeaway: An edge closes a negative cycle when its weight plus the shortest path back to its start is below zero.
      - id: adding-a-constant-to-weights
        title: Shifting the weights to remove a negative
        skill: 1
        kind: chain
        variants:
          - {a: 3, k: 4, b: 5, p: 2, q: 4, s: 11}
          - {a: 4, k: 3, b: 6, p: 5, q: 3, s: 12}
          - {a: 2, k: 5, b: 7, p: 3, q: 4, s: 13}
        let:
          best: a - k + b
        prompt: |
          To get rid of the negative weight, a programmer adds @{k} to **every** edge and then runs Dijkstra's algorithm from S to T.

          Measured in the original weights, how much longer is the route that it returns than the true shortest route?
        figures:
          - alt: Three directed routes lead from S to T. One passes A and B, with weights @{a}, −@{k} and @{b}. One is a single edge of weight @{s}. One passes C, with weights @{p} and @{q}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="0.9,0.8!"]; B [pos="2.1,0.8!"]; T [pos="3,0!"]; C [pos="1.5,-0.8!"]
                S -> A [label=@{a}]; A -> B [label="−@{k}"]; B -> T [label=@{b}]; S -> T [label=@{s}]; S -> C [label=@{p}]; C -> T [label=@{q}]
              }
        number:
          answer: p + q - best
          slips:
            - value: '0'
              why: That assumes that every route gains the same amount. A route gains @{k} for each of its edges.
            - value: p + q + 2 * k - best
              why: That measures the returned route in the shifted weights and the true one in the original weights.
        run:
          python: |
            routes = [[@{a}, -@{k}, @{b}], [@{s}], [@{p}, @{q}]]
            print(sum(min(routes, key=lambda r: sum(w + @{k} for w in r))) - min(map(sum, routes)))
        steps:
          - title: Work out what the shift adds to each route
            text: |
              A route pays the extra @{k} once for every edge.

              | Route | Original | Shifted |
              |---|---|---|
              | S, A, B, T | @{best} | @{best + 3 * k} |
              | S, C, T | @{p + q} | @{p + q + 2 * k} |
              | S, T | @{s} | @{s + k} |
          - title: Find the route that the algorithm returns
            text: |
              No shifted weight is negative, so it correctly finds the least shifted total, @{p + q + 2 * k}, through C.
          - title: Compare in the original weights
            text: |
              The true shortest route goes through A and B. The returned one is longer by $@{p + q} - @{best} = @{p + q - best}$.
        takeaway: Adding a constant to every edge penalizes routes with more edges, so it does not preserve shortest paths.
  - id: all-pairs-and-residuals
    title: All Pairs, Residual Networks
    cards:
      - title: Allow one more stopover in each round
        text: |
          The **Floyd-Warshall algorithm** keeps a matrix of distances, from each row's vertex to each column's. It starts with the single edges. Round $k$ tries vertex $k$ as a stopover for every pair, replacing $D_{uv}$ with
          $$\min(D_{uv},\ D_{uk} + D_{kv})$$
          If $D_{23} = 9$, $D_{21} = 2$ and $D_{13} = 4$, round 1 lowers $D_{23}$ to 6.

          After round $k$, each entry is the shortest path whose **inner** vertices are all numbered $k$ or less, however many edges it has. The whole run takes $\Theta(V^3)$ time.
      - title: Flow can be added or taken back
        text: |
          A **flow** sends units from a source S to a sink T within each edge's **capacity**. At every other vertex, the flow in equals the flow out. The label 3/5 means a flow of 3 and a capacity of 5.

          The **residual network** shows the possible changes. That edge can take 2 more **forward**, or give back 3 by a **backward** residual edge.

          An **augmenting path** leads from S to T in the residual network. It raises the flow by its **bottleneck**, the least residual capacity along it.
        figures:
          - alt: On the left, an edge from P to Q is labeled 3/5. On the right, its residual edges are P to Q with 2 and Q to P with 3.
            graph: |
              digraph {
                layout=neato; node [shape=circle]; splines=true
                P [pos="0,0!"]; Q [pos="1.15,0!"]; p [label=P, pos="2,0!"]; q [label=Q, pos="3.2,0!"]
                P -> Q [label="3/5"]; p:ne -> q:nw [label=2, style=dashed]; q:sw -> p:se [label=3, style=dashed]
              }
    problems:
      - id: one-floyd-warshall-row
        title: One row after one round
        skill: 3
        prompt: |
          In this matrix, the entry in row $u$ and column $v$ is the weight of the edge from $u$ to $v$.

          ```
              1   2   3   4
          1   0   3   8   2
          2   9   0   1   ∞
          3   4   ∞   0   5
          4   ∞   1   6   0
          ```

          What is row 3 after the Floyd-Warshall round that uses vertex 1 as the stopover?
        choice:
          right: '`4 7 0 5`'
          wrong:
            - text: '`4 7 0 6`'
              why: That replaces the last entry with the route through vertex 1, although the direct edge is shorter.
            - text: '`4 6 0 5`'
              why: That reaches vertex 2 through vertex 4, which is not allowed as a stopover until a later round.
            - text: '`4 11 0 5`'
              why: That uses 8 for the first leg, which is the edge from 1 to 3. The edge from 3 to 1 weighs 4.
        run:
          python: |
            w = {(1, 2): 3, (1, 3): 8, (1, 4): 2, (2, 1): 9, (2, 3): 1, (3, 1): 4, (3, 4): 5, (4, 2): 1, (4, 3): 6}
            def cost(p): return sum(w.get((a, b), 99) for a, b in zip(p, p[1:]) if a != b)
            print(*[min(cost([3, v]), cost([3, 1, v])) for v in (1, 2, 3, 4)])
        steps:
          - title: Find the cost of reaching the stopover
            text: |
              Row 3, column 1 gives 4. Every new route in this row begins with that edge.
          - title: Add the stopover's own row
            text: |
              Going on to vertex 2 costs $4 + 3 = 7$, and going on to vertex 4 costs $4 + 2 = 6$.
          - title: Keep the smaller of old and new
            text: |
              The 7 replaces ∞, but the 6 loses to the existing 5. The row becomes `4 7 0 5`.
        takeaway: A round updates a row by adding its entry for the stopover to the stopover's row and keeping any improvements.
      - id: bottleneck-with-a-backward-edge
        title: How much one path can add
        skill: 4
        variants:
          - {f: 3, m: 4, p: 7, q: 6}
          - {f: 4, m: 6, p: 5, q: 8}
          - {f: 2, m: 5, p: 6, q: 4}
        prompt: |
          Each edge is labeled with its flow and its capacity. By how much can the flow be increased along the residual path S, B, A, T?
        figures:
          - alt: Flows and capacities are S to A @{f}/@{f}, A to B @{f}/@{m}, B to T @{f + 1}/@{f + 1}, S to B 1/@{p + 1} and A to T 0/@{q}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="1.4,0.7!"]; B [pos="1.4,-0.7!"]; T [pos="2.8,0!"]
                S -> A [label="@{f}/@{f}"]; A -> B [label="@{f}/@{m}"]; B -> T [label="@{f + 1}/@{f + 1}"]; S -> B [label="1/@{p + 1}"]; A -> T [label="0/@{q}"]
              }
        number:
          answer: f
          slips:
            - value: m - f
              why: That uses the spare capacity from A to B. Going backward is limited by the flow that can be canceled.
            - value: min(p, q)
              why: That checks only the two forward edges. The step from B to A has a limit too.
            - value: '0'
              why: No real edge leads from B to A, but the flow from A to B can be taken back, which has the same effect.
        run:
          python: |
            print(max(t for t in range(20) if all(0 <= flow <= cap for flow, cap in [(1 + t, @{p + 1}), (@{f} - t, @{m}), (t, @{q})])))
        steps:
          - title: Find the room on the steps that follow an arrow
            text: |
              S to B can take $@{p + 1} - 1 = @{p}$ more, and A to T can take all @{q}.
          - title: Find the room on the step against an arrow
            text: |
              Moving from B to A cancels flow that now runs from A to B. There are @{f} units to cancel.
          - title: Take the bottleneck
            text: |
              The increase is $\min(@{p}, @{f}, @{q}) = @{f}$. A sends those units to T instead of B, and B replaces them from S.
        takeaway: A forward residual edge offers the unused capacity, and a backward one offers the current flow.
      - id: entry-round-by-round
        title: One distance, round by round
        skill: 3
        kind: chain
        prompt: |
          Floyd-Warshall runs on this graph, using the stopovers 1, 2, 3, 4 and 5 in that order. What is its entry for the distance **from 4 to 5** after each of the first three rounds?
        figures:
          - alt: A directed graph with weights 4 to 1 of 9, 1 to 5 of 8, 4 to 2 of 3, 2 to 1 of 2, 1 to 3 of 1, 3 to 5 of 4, and 2 to 3 of 7.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                4 [pos="0,1.1!"]; 1 [pos="1.5,1.1!"]; 5 [pos="3,1.1!"]; 2 [pos="0.75,0!"]; 3 [pos="2.25,0!"]
                4 -> 1 [label=9]; 1 -> 5 [label=8]; 4 -> 2 [label=3]; 2 -> 1 [label=2]; 1 -> 3 [label=1]; 3 -> 5 [label=4]; 2 -> 3 [label=7]
              }
        choice:
          right: 17, 13, 10
          wrong:
            - text: ∞, 17, 13
              why: That allows one more edge in each round. A round allows one more vertex as a stopover.
            - text: 17, 17, 17
              why: That tries each stopover only with single edges. The two legs may already pass through earlier stopovers.
            - text: 17, 17, 14
              why: That makes a path visit its stopovers in increasing order. The allowed vertices can come in any order.
        run:
          python: |
            from itertools import permutations
            w = {(4, 1): 9, (1, 5): 8, (4, 2): 3, (2, 1): 2, (1, 3): 1, (3, 5): 4, (2, 3): 7}
            def cost(p): return sum(w.get(edge, 99) for edge in zip(p, p[1:]))
            print(*[min(cost((4, *p, 5)) for n in range(k + 1) for p in permutations(range(1, k + 1), n)) for k in (1, 2, 3)], sep=", ")
        steps:
          - title: List the paths that the first round allows
            text: |
              Only vertex 1 may lie between the ends. The path 4, 1, 5 costs $9 + 8 = 17$.
          - title: Allow vertex 2 as well
            text: |
              Round 1 has already found that 2 reaches 5 through 1, for $2 + 8 = 10$. So stopping at 2 gives $3 + 10 = 13$.
          - title: Allow vertex 3 as well
            text: |
              By now, the entry from 4 to 3 is $3 + 2 + 1 = 6$, through 2 and 1. Adding the last edge gives $6 + 4 = 10$.
        takeaway: Floyd-Warshall's rounds limit which vertices a path may pass through, not their order along it.
      - id: find-the-augmenting-path
        title: Finding a way to send more
        skill: 4
        kind: chain
        prompt: |
          Each edge is labeled with its flow and its capacity. There is exactly one augmenting path from S to T that repeats no vertex. Put its inner vertices in order.
        figures:
          - alt: Flows and capacities are S to A 4/4, S to B 2/5, A to C 1/3, A to D 3/4, B to D 2/6, C to T 1/5 and D to T 5/5.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="0.9,0.7!"]; B [pos="0.9,-0.7!"]; C [pos="2.3,0.7!"]; D [pos="2.3,-0.7!"]; T [pos="3.2,0!"]
                S -> A [label="4/4"]; S -> B [label="2/5"]; A -> C [label="1/3"]; A -> D [label="3/4"]
                B -> D [label="2/6"]; C -> T [label="1/5"]; D -> T [label="5/5"]
              }
        order:
          - text: B
            why: The edge to A is full, so this is the only way out of S.
          - text: D
            why: The edge from B has 4 units to spare.
          - text: A
            why: The edge from D to T is full, but the flow from A to D can be taken back.
          - text: C
            why: The edges from A to C and from C to T both have room.
        run:
          python: |
            net = dict(SA=(4, 4), SB=(2, 5), AC=(1, 3), AD=(3, 4), BD=(2, 6), CT=(1, 5), DT=(5, 5))
            res = [k for k, (f, c) in net.items() if f < c] + [k[::-1] for k, (f, c) in net.items() if f]
            paths = ["S"]
            for p in paths:
                if p[-1] == "T": print(*p[1:-1], sep="\n")
                else: paths += [p + v for u, v in res if u == p[-1] and v not in p]
        steps:
          - title: Follow edges with spare capacity from the source
            text: |
              S can send 3 more to B, and B can send 4 more to D. The edge from D to T is full.
          - title: Look for incoming flow that can be canceled
            text: |
              D receives 3 units from A, so the residual network has an edge from D to A.
          - title: Continue forward to the sink
            text: |
              A has room for 2 more to C, and C for 4 more to T. The path S, B, D, A, C, T raises the flow from 6 to 8.
        takeaway: When every forward route is blocked, an augmenting path may still exist by rerouting earlier flow.
      - id: flow-from-a-residual-network
        title: Working from the residual network alone
        skill: 4
        kind: chain
        variants:
          - {f: 5, g: 4, y: 2, r: 6, x: 3, z: 7}
          - {f: 7, g: 3, y: 1, r: 5, x: 8, z: 4}
          - {f: 6, g: 8, y: 4, r: 2, x: 5, z: 3}
        let:
          b: min(r, x, z)
        prompt: |
          A network has no edge into its source S and none out of its sink T. The table lists **all** the edges of the residual network for its current flow. What is the value of a maximum flow?

          | From | Residual capacities |
          |---|---|
          | S | @{r} to A |
          | A | @{f} to S, @{x} to B |
          | B | @{g} to S, @{y} to A, @{z} to T |
          | T | @{f - y} to A, @{g + y} to B |
        number:
          answer: f + g + b
          slips:
            - value: b
              why: That is only what can still be added. The backward edges into S record flow that is already being sent.
            - value: f + g
              why: That is the current flow, but the residual network still has a path from S to T.
        run:
          python: |
            from itertools import combinations
            w = dict(SA=@{r + f}, SB=@{g}, AB=@{x + y}, AT=@{f - y}, BT=@{z + g + y})
            sides = [("S", *s) for k in range(3) for s in combinations("AB", k)]
            print(min(sum(c for (u, v), c in w.items() if u in s and v not in s) for s in sides))
        steps:
          - title: Interpret the residual edges that point into the source
            text: |
              No real edge enters S, so these are backward edges, and each equals the flow that it could cancel. The current flow is $@{f} + @{g} = @{f + g}$.
          - title: Augment along a path to the sink
            text: |
              The only one is S, A, B, T. Its bottleneck is $\min(@{r}, @{x}, @{z}) = @{b}$.
          - title: Check that nothing more can be sent
            text: |
              That uses up one of the path's edges, and the only new edges point back along it. With T out of reach, the flow of $@{f + g} + @{b} = @{f + g + b}$ is a maximum.
        takeaway: A residual network records both the flow already sent, in its backward edges, and all that can still be added.
  - id: cuts-and-matchings
    title: Cuts and Matchings
    cards:
      - title: The tightest cut limits the flow
        text: |
          A **cut** splits the vertices into a side with S and a side with T. Its **capacity** adds only the edges that point **from** the S side **to** the T side. No flow can exceed it.

          The **maximum flow equals the minimum cut**. So a flow and a cut of the same size prove each other optimal. When no augmenting path is left, the vertices that S can still reach in the residual network form such a cut.

          For a chain S, P, T with capacities 5 and 2, the cut around S and P proves that 2 is the maximum.
      - title: A matching is a flow of single units
        text: |
          A **matching** pairs items from two groups, using each at most once. To find a largest one, join S to each left item and each right item to T, with capacity 1. Direct each allowed pair from left to right. Every unit of flow is then one pair, and a limit on any item goes on its own edge from S or to T.

          Here, pairing P with 1 seems to block Q. The augmenting path S, Q, 1, P, 2, T takes that pair back and makes two new ones.
        figures:
          - alt: S points to P and Q. P points to 1 and 2, and Q points to 1. Both 1 and 2 point to T. The path S, P, 1, T is highlighted.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; P [pos="0.9,0.45!"]; Q [pos="0.9,-0.45!"]; 1 [pos="2.1,0.45!"]; 2 [pos="2.1,-0.45!"]; T [pos="3,0!"]
                S -> Q -> 1; P -> 2 -> T
                S -> P -> 1 -> T [color=orange, style=bold]
              }
    problems:
      - id: capacity-of-one-cut
        title: The capacity of a given cut
        skill: 5
        variants:
          - {a: 9, b: 4, c: 3, d: 7, f: 6, g: 2, h: 5, k: 8}
          - {a: 8, b: 6, c: 2, d: 9, f: 5, g: 3, h: 4, k: 7}
          - {a: 6, b: 7, c: 5, d: 8, f: 3, g: 1, h: 9, k: 4}
        prompt: |
          The labels are capacities. What is the capacity of the cut that has S, A and C on the source's side?
        figures:
          - alt: Capacities are S to A @{a}, S to B @{b}, B to A @{c}, A to C @{d}, B to D @{f}, C to D @{g}, C to T @{h} and D to T @{k}. S, A and C are highlighted.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                B [pos="0.95,-0.6!"]; D [pos="2.25,-0.6!"]; T [pos="3.2,0!"]
                node [color=orange, style=filled]
                S [pos="0,0!"]; A [pos="0.95,0.6!"]; C [pos="2.25,0.6!"]
                S -> A [label=@{a}]; S -> B [label=@{b}]; B -> A [label=@{c}]; A -> C [label=@{d}]
                B -> D [label=@{f}]; C -> D [label=@{g}]; C -> T [label=@{h}]; D -> T [label=@{k}]
              }
        number:
          answer: b + g + h
          slips:
            - value: b + g + h + c
              why: That includes the edge from B to A, which points into the source's side and cannot carry flow out of it.
            - value: b + g + h - c
              why: That subtracts the edge from B to A. It need not carry anything, so it does not lower the limit.
        run:
          python: |
            w = dict(SA=@{a}, SB=@{b}, BA=@{c}, AC=@{d}, BD=@{f}, CD=@{g}, CT=@{h}, DT=@{k})
            print(sum(c for (u, v), c in w.items() if u in "SAC" and v not in "SAC"))
        steps:
          - title: List the edges with one end on each side
            text: |
              They run from S to B, from B to A, from C to D and from C to T.
          - title: Keep those that leave the source's side
            text: |
              The edge from B to A points the other way. It cannot help flow to get across, so it is left out.
          - title: Add their capacities
            text: |
              At most $@{b} + @{g} + @{h} = @{b + g + h}$ units can cross this cut.
        takeaway: A cut's capacity counts only the edges directed from the source's side to the sink's side.
      - id: reassign-to-match-everyone
        title: Making room for one more worker
        skill: 6
        prompt: |
          The edges show which jobs, 1 to 4, each worker can do. The bold edges are the current matching, which leaves D idle. One augmenting path enlarges it. Match each worker to their job afterward.
        figures:
          - alt: A can do jobs 1 and 2, B can do 2 and 3, C can do 3 and 4, and D can do only 3. The bold edges are A with 2, B with 3, and C with 4.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,1.1!"]; B [pos="0.95,1.1!"]; C [pos="1.9,1.1!"]; D [pos="2.85,1.1!"]
                node [shape=square]
                1 [pos="0,0!"]; 2 [pos="0.95,0!"]; 3 [pos="1.9,0!"]; 4 [pos="2.85,0!"]
                A -- 1; B -- 2; C -- 3; D -- 3
                edge [color=orange, style=bold]
                A -- 2; B -- 3; C -- 4
              }
        match:
          - left: Worker A
            right: Job 1
            why: A gives up job 2 and takes the job that was free.
          - left: Worker B
            right: Job 2
            why: B gives up job 3 to D and moves to the only alternative.
          - left: Worker C
            right: Job 4
            why: C is not on the augmenting path, so nothing changes.
          - left: Worker D
            right: Job 3
            why: It is the only job that D can do.
        run:
          python: |
            from itertools import product
            for jobs in product("12", "23", "34", "3"):
                if len(set(jobs)) == 4:
                    for j in jobs: print("Job", j)
        steps:
          - title: Start from the idle worker
            text: |
              D's only edge leads to job 3. That job is taken, so the path goes backward along its bold edge to B.
          - title: Alternate until a free job is reached
            text: |
              B can move to job 2, which leads back to A. A can move to job 1, which is free.
          - title: Flip every edge of the path
            text: |
              Along D, 3, B, 2, A, 1, three edges join the matching and two leave it. C keeps job 4.
        takeaway: An augmenting path alternates unused and used edges, so flipping it gains exactly one pair.
      - id: maximum-flow-value
        title: The most that a network can carry
        skill: 5
        kind: chain
        variants:
          - {a: 10, b: 4, p: 3, q: 2, r: 7, c: 6, d: 9}
          - {a: 12, b: 5, p: 4, q: 3, r: 8, c: 7, d: 11}
          - {a: 11, b: 6, p: 5, q: 2, r: 9, c: 8, d: 10}
        prompt: |
          The labels are capacities. What is the value of a maximum flow from S to T?
        figures:
          - alt: Capacities are S to A @{a}, S to B @{b}, A to C @{p}, A to D @{q}, B to D @{r}, C to T @{c} and D to T @{d}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="0.95,0.6!"]; B [pos="0.95,-0.6!"]; C [pos="2.25,0.6!"]; D [pos="2.25,-0.6!"]; T [pos="3.2,0!"]
                S -> A [label=@{a}]; S -> B [label=@{b}]; A -> C [label=@{p}]; A -> D [label=@{q}]
                B -> D [label=@{r}]; C -> T [label=@{c}]; D -> T [label=@{d}]
              }
        number:
          answer: b + p + q
          slips:
            - value: a + b
              why: That fills both edges out of S, but A can pass on only @{p + q}.
            - value: p + q + r
              why: That fills all three middle edges, but B receives at most @{b}.
            - value: c + d
              why: That fills both edges into T, but C and D cannot be supplied with that much.
        run:
          python: |
            from itertools import combinations
            w = dict(SA=@{a}, SB=@{b}, AC=@{p}, AD=@{q}, BD=@{r}, CT=@{c}, DT=@{d})
            sides = [("S", *s) for k in range(5) for s in combinations("ABCD", k)]
            print(min(sum(c for (u, v), c in w.items() if u in s and v not in s) for s in sides))
        steps:
          - title: Send the bottleneck along each path in turn
            text: |
              The path S, A, C, T takes @{p}. Then S, A, D, T takes @{q}, and S, B, D, T takes @{b}. The total is @{b + p + q}.
          - title: See what the source can still reach
            text: |
              The edge to B is full, but the edge to A has room. Both edges out of A are full, so the search stops at S and A.
          - title: Confirm the flow with that cut
            text: |
              The edges that leave S and A have the capacity $@{b} + @{p} + @{q} = @{b + p + q}$. No flow can exceed that, so ours is a maximum.
        takeaway: Prove that a flow is a maximum by finding a cut of the same capacity, which need not run straight across the drawing.
      - id: shifts-that-can-be-covered
        title: Covering shifts with limited staff
        skill: 6
        kind: chain
        variants:
          - {a: 2, b: 1, c: 4, plan: 'Ana takes 1 and 2, Ben takes 3'}
          - {a: 2, b: 2, c: 4, plan: 'Ana takes 1 and 2, Ben takes 3 and 4'}
          - {a: 1, b: 1, c: 5, plan: 'Ana takes 1, Ben takes 3'}
        prompt: |
          Seven shifts, numbered 1 to 7, each need one nurse. The table gives the shifts that each nurse could work and the most that each may take. What is the greatest number of shifts that can be covered?

          | Nurse | Could work | At most |
          |---|---|---|
          | Ana | 1, 2, 3, 4, 6 | @{a} |
          | Ben | 3, 4, 5, 7 | @{b} |
          | Cy | 6, 7 | @{c} |
        number:
          answer: a + b + 2
          slips:
            - value: '7'
              why: The limits add up to enough, but Cy's spare capacity is no use for shifts 1 to 5.
            - value: '3'
              why: That gives each nurse just one shift. The edge from the source to a nurse should carry that nurse's limit.
        run:
          python: |
            from itertools import product
            print(max(7 - p.count("-") for p in product("A-", "A-", "AB-", "AB-", "B-", "AC-", "BC-") if p.count("A") <= @{a} and p.count("B") <= @{b} and p.count("C") <= @{c}))
        steps:
          - title: Turn each limit into a capacity
            text: |
              Join the source to the nurses with capacities @{a}, @{b} and @{c}. Join each nurse to their possible shifts, and each shift to the sink, with capacity 1. One unit of flow covers one shift.
          - title: Build a good flow
            text: |
              Leave shifts 6 and 7 to Cy, who can do nothing else. @{plan}, and that covers @{a + b + 2} in all.
          - title: Find a cut that matches it
            text: |
              Every unit must use the edge into Ana, the edge into Ben, or one of the two edges out of Cy. So no flow exceeds $@{a} + @{b} + 2 = @{a + b + 2}$.
        takeaway: Enough capacity in total does not guarantee a full assignment, because a group of tasks may depend on too few people.
      - id: gain-from-one-upgrade
        title: What widening one pipe gains
        skill: 5
        kind: chain
        variants:
          - {a: 9, b: 4, m: 2, p: 3, q: 8, up: 6}
          - {a: 10, b: 3, m: 1, p: 5, q: 12, up: 10}
          - {a: 14, b: 5, m: 3, p: 4, q: 11, up: 8}
        let:
          old: b + m + p
          new: min(a + b, p + q)
        prompt: |
          The labels are capacities. The capacity of the edge from A to B is now raised by @{up}. By how much does the maximum flow from S to T **increase**?
        figures:
          - alt: Capacities are S to A @{a}, S to B @{b}, A to B @{m}, A to T @{p} and B to T @{q}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="1.3,0.65!"]; B [pos="1.3,-0.65!"]; T [pos="2.6,0!"]
                S -> A [label=@{a}]; S -> B [label=@{b}]; A -> B [label=@{m}, color=orange]; A -> T [label=@{p}]; B -> T [label=@{q}]
              }
        number:
          answer: new - old
          slips:
            - value: up
              why: The old minimum cut grows by that much, but another cut then becomes the tightest.
            - value: max(a + b, p + q) - old
              why: 'That checks the edges at only one end of the network. Those @{a + b < p + q ? "out of S" : "into T"} fill up sooner.'
            - value: new
              why: That is the new maximum flow. The network already carried @{old}.
        run:
          python: |
            def most(m): return max(sb + ab + at for sb in range(@{b} + 1) for ab in range(m + 1) for at in range(@{p} + 1) if ab + at <= @{a} and sb + ab <= @{q})
            print(most(@{m + up}) - most(@{m}))
        steps:
          - title: List the capacity of every cut
            text: |
              A and B can each be on either side. The widened edge counts only when A is with S and B is not.

              | Source's side | Before | After |
              |---|---|---|
              | S | @{a + b} | @{a + b} |
              | S, A | @{old} | @{old + up} |
              | S, B | @{a + q} | @{a + q} |
              | S, A, B | @{p + q} | @{p + q} |
          - title: Take the minimum of each column
            text: |
              The maximum flow equals the tightest cut. That was @{old}, and it is now a different cut, of capacity @{new}.
          - title: Find the gain
            text: |
              The flow rises by $@{new} - @{old} = @{new - old}$, and the rest of the new capacity goes unused.
        takeaway: Widening an edge of the minimum cut helps only until some other cut becomes the minimum.
