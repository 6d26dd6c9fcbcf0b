skills:
  - Build a forwarding table from a link-state map
  - Update a distance vector from a neighbor's advertisement
  - Predict counting to infinity after a link fails
  - Choose a BGP route by policy and path length
  - Read a path from TTL values and ICMP replies
  - Apply a switch's match-action rules
lessons:
  - id: maps-and-paths
    title: Maps and Paths
    cards:
      - title: Every router has the map
        text: |
          In **link-state** routing, each router learns the cost of every link and runs **Dijkstra's algorithm**. It repeatedly settles the unsettled router with the lowest total cost so far, and checks whether going through it makes any neighbor cheaper.

          The forwarding table keeps only the **next hop** of each best path. Here X settles Y at cost 1. That lowers the cost of Z from 5 to 3, so X's entry for Z has next hop Y.
        figures:
          - alt: The link XY costs 1, YZ costs 2 and XZ costs 5.
            graph: |
              graph {
                layout=neato
                X [pos="0,0!"]; Y [pos="1.1,0.7!"]; Z [pos="2.2,0!"]
                X -- Y [label=1, color=orange]; Y -- Z [label=2, color=orange]; X -- Z [label=5]
              }
      - title: A hop counter that reveals the path
        text: |
          Each router lowers a packet's **time to live** (TTL) by 1. A router that lowers it to 0 discards the packet, and usually sends the source an ICMP **time exceeded** message. This stops packets from looping forever.

          **Traceroute** sends probes with a TTL of 1, 2, 3 and so on, so that the first, second and third routers answer in turn. Each time shown is a whole round trip from the source. A router may answer slowly, or not at all, while forwarding other packets normally.
    problems:
      - id: settling-order
        title: The order of Dijkstra's choices
        skill: 1
        prompt: |
          Router A runs Dijkstra's algorithm on this map. In what order does it settle the other routers?
        figures:
          - alt: The link costs are AB 9, AC 2, BC 6, BD 1, CE 3 and DE 1.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; B [pos="1.2,0.6!"]; C [pos="1.2,-0.6!"]; D [pos="2.6,0.6!"]; E [pos="2.6,-0.6!"]
                A -- B [label=9]; A -- C [label=2]; B -- C [label=6]; B -- D [label=1]; C -- E [label=3]; D -- E [label=1]
              }
        order:
          - text: Router C
            why: At cost 2, it is the cheaper of A's two neighbors.
          - text: Router E
            why: It costs 5 through C, while B still stands at 8.
          - text: Router D
            why: Settling E brings it within reach at cost 6.
          - text: Router B
            why: It is next to A, but its best path goes the long way around, at cost 7.
        run:
          python: |
            E = {"AB": 9, "AC": 2, "BC": 6, "BD": 1, "CE": 3, "DE": 1}
            d = dict(A=0, B=99, C=99, D=99, E=99)
            for _ in range(5):
                for (u, v), c in E.items():
                    d[u], d[v] = min(d[u], d[v] + c), min(d[v], d[u] + c)
            for n in sorted("BCDE", key=d.get):
                print("Router", n)
        steps:
          - title: Start with the direct links
            text: |
              B stands at 9 and C at 2, so C is settled.
          - title: Look onward from the settled router
            text: |
              Through C, B falls to $2 + 6 = 8$ and E is reached at $2 + 3 = 5$. E is the cheaper.
          - title: Repeat until none is left
            text: |
              Through E, D costs $5 + 1 = 6$, which beats 8. Settling D then lowers B to $6 + 1 = 7$.
        takeaway: Dijkstra's algorithm settles routers in order of total cost, and not of hops.
      - id: entry-for-a-destination
        title: One line of a forwarding table
        skill: 1
        variants:
          - {w: [6, 1, 2, 3, 7, 2], hop: C, prev: B}
          - {w: [4, 2, 5, 9, 3, 2], hop: C, prev: E}
          - {w: [1, 6, 2, 9, 3, 2], hop: B, prev: E}
        let:
          b: min(w[1], w[2] + w[3])
          c: min(w[2], w[1] + w[3])
          d: min(b + w[4], c + w[5] + w[6])
        prompt: |
          The routers in this network use least-cost paths. What is router A's entry for destination **D**?
        figures:
          - alt: The link costs are AB @{w[1]}, AC @{w[2]}, BC @{w[3]}, BD @{w[4]}, CE @{w[5]} and DE @{w[6]}.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; B [pos="1.2,0.6!"]; C [pos="1.2,-0.6!"]; D [pos="2.6,0.6!"]; E [pos="2.6,-0.6!"]
                A -- B [label=@{w[1]}]; A -- C [label=@{w[2]}]; B -- C [label=@{w[3]}]; B -- D [label=@{w[4]}]; C -- E [label=@{w[5]}]; D -- E [label=@{w[6]}]
              }
        choice:
          right: Next hop @{hop}, cost @{d}
          wrong:
            - text: Next hop @{prev}, cost @{d}
              why: That router comes just before D on the best path. The table needs the one just after A.
            - text: Next hop B, cost @{w[1] + w[4]}
              why: That is the path with the fewest links, but a longer one costs less.
            - text: Next hop @{hop}, cost @{min(w[1], w[2])}
              why: That is the cost of the first link alone, and not of the whole path.
        run:
          python: |
            from itertools import permutations
            E = dict(zip(["AB", "AC", "BC", "BD", "CE", "DE"], @{w}))
            paths = ["A" + "".join(m) + "D" for k in (1, 2, 3) for m in permutations("BCE", k)]
            c, p = min((sum(E.get("".join(sorted(l)), 99) for l in zip(p, p[1:])), p) for p in paths)
            print("Next hop %s, cost %d" % (p[1], c))
        steps:
          - title: Find the best cost to each neighbor of A
            text: |
              Each can be reached directly or through the other. B costs @{b} at best, and C costs @{c}.
          - title: Compare the two ways into D
            text: |
              Arriving from B costs $@{b} + @{w[4]} = @{b + w[4]}$. Arriving by C and E costs $@{c} + @{w[5]} + @{w[6]} = @{c + w[5] + w[6]}$.
          - title: Trace the cheaper one back to its first link
            text: |
              The path of cost @{d} is @{prev == "B" ? "A, C, B, D" : (hop == "C" ? "A, C, E, D" : "A, B, C, E, D")}, so the next hop is @{hop}.
        takeaway: A forwarding entry holds the first hop of the best path and the cost of all of it.
      - id: reading-a-trace
        title: A trace with odd lines
        skill: 5
        prompt: |
          A traceroute over a stable path gives these round-trip times, with `*` for no reply. Hop 5 is the destination. What can be concluded?

          ```text
          1    1 ms    1 ms    1 ms
          2   95 ms   90 ms   98 ms
          3    *       *       *
          4   14 ms   15 ms   14 ms
          5   18 ms   18 ms   19 ms
          ```
        choice:
          right: Router 3 is still passing packets onward
          wrong:
            - text: The path is broken just after router 2
              why: Probes reached hops 4 and 5, so they passed that point.
            - text: Router 2 delays all traffic by about 90 ms
              why: Probes that pass through it return in 14 ms. Only its own replies are slow.
            - text: A round trip to the destination takes about 130 ms
              why: That adds up the lines, but each is already a whole round trip from the source.
        steps:
          - title: Say what one line measures
            text: |
              It times probes that end at that hop, together with the replies that the hop makes.
          - title: Use the later lines to test the earlier routers
            text: |
              Probes for hop 4 go through routers 2 and 3, and are answered in about 14 ms. So both forward promptly.
          - title: Explain the odd lines
            text: |
              Router 2's own replies are slow, and router 3's are never sent or are filtered out. Neither affects traffic that passes through.
        takeaway: A delay or loss in a traceroute matters only if it carries on to the later hops.
      - id: where-a-loop-ends
        title: A packet caught in a loop
        skill: 5
        kind: chain
        variants:
          - {t: 64, key: R4}
          - {t: 30, key: R3}
          - {t: 128, key: R2}
        prompt: |
          The arrows show how faulty tables forward one destination's packets. Host H sends such a packet with a TTL of @{t}. Which router sends H the ICMP time exceeded message?
        figures:
          - alt: H forwards to R1, R1 to R2, R2 to R3, R3 to R4, and R4 back to R2.
            graph: |
              digraph {
                layout=neato
                H [shape=box, pos="0,0!"]; R1 [pos="0.9,0!"]; R2 [pos="1.8,0!"]; R3 [pos="2.8,0.55!"]; R4 [pos="2.8,-0.55!"]
                H -> R1 -> R2 -> R3 -> R4 -> R2
              }
        choice:
          pick: key
          shuffle: false
          options:
            - id: R1
              text: R1
              why: It sees the packet only once, and passes it on with a TTL of @{t - 1}.
            - id: R2
              text: R2
              why: It handles hops 2, 5, 8 and so on, and @{t} is not in that series.
            - id: R3
              text: R3
              why: It handles the hops that are multiples of 3, and @{t} is not one.
            - id: R4
              text: R4
              why: It closes the loop, but handles only hops 4, 7, 10 and so on, which skip @{t}.
        run:
          python: |
            nxt = dict(H="R1", R1="R2", R2="R3", R3="R4", R4="R2")
            at, ttl = "H", @{t}
            while ttl:
                at, ttl = nxt[at], ttl - 1
            print(at)
        steps:
          - title: Find how many router visits the packet gets
            text: |
              Each visit takes 1 from the TTL, so it is discarded on visit @{t}. R1 uses one, which leaves @{t - 1} for the loop.
          - title: Remove the whole laps
            text: |
              A lap of R2, R3 and R4 takes three visits.
              $$@{t - 1} = 3 \times @{floor((t - 1) / 3)} + @{mod(t - 1, 3)}$$
          - title: Place the last visit
            text: |
              @{key == "R4" ? "Nothing is left over, so the TTL runs out at the end of a lap" : "Counting the remainder from R2 gives the place where the TTL runs out"}, at @{key}.
        takeaway: A packet sent with a TTL of n is discarded on its nth visit to a router.
      - id: cost-that-moves-traffic
        title: Steering traffic with a cost
        skill: 1
        kind: chain
        variants:
          - {w: [6, 1, 2, 7, 2]}
          - {w: [7, 2, 3, 5, 4]}
          - {w: [8, 3, 1, 6, 4]}
        let:
          b: w[2] + w[3]
          o: w[2] + w[4] + w[5]
        prompt: |
          An operator wants A's traffic for D to stay off link BD. Routers use least-cost paths, and split traffic among paths that tie. What is the smallest whole-number cost $x$ that does this?
        figures:
          - alt: The link costs are AB @{w[1]}, AC @{w[2]}, BC @{w[3]}, BD x, CE @{w[4]} and DE @{w[5]}.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; B [pos="1.2,0.6!"]; C [pos="1.2,-0.6!"]; D [pos="2.6,0.6!"]; E [pos="2.6,-0.6!"]
                A -- B [label=@{w[1]}]; A -- C [label=@{w[2]}]; B -- C [label=@{w[3]}]; B -- D [label="x", color=orange]; C -- E [label=@{w[4]}]; D -- E [label=@{w[5]}]
              }
        number:
          answer: o - b + 1
          slips:
            - value: o - b
              why: That makes the two paths tie, so some traffic would still use the link.
            - value: o - w[1] + 1
              why: That assumes that A reaches B directly, but the way through C is cheaper.
        run:
          python: |
            ab, ac, bc, ce, de = @{w}
            print(next(x for x in range(1, 50) if min(ab + x, ac + bc + x) > min(ac + ce + de, ab + bc + ce + de)))
        steps:
          - title: Find the best path that avoids the link
            text: |
              It runs through C and E, and costs $@{w[2]} + @{w[4]} + @{w[5]} = @{o}$.
          - title: Find the best path that uses it
            text: |
              Reaching B through C costs @{b}, which beats the direct @{w[1]}. The whole path costs $@{b} + x$.
          - title: Make that path strictly worse
            text: |
              We need $@{b} + x > @{o}$, so $x > @{o - b}$. The smallest whole number is @{o - b + 1}.
        takeaway: To move traffic off a link, make the best path through it cost more than the best path around it.
  - id: distance-vectors
    title: Distance Vectors
    cards:
      - title: Trusting the neighbors
        text: |
          A **distance-vector** router has no map. Each neighbor $v$ advertises its own cost $D_v$ to a destination. The router adds the cost $c_v$ of the link to that neighbor, and takes the best.
          $$D = \min_v\,(c_v + D_v)$$
          News spreads one hop in each round of advertisements.

          A router that stores only its best route takes a cheaper offer from anyone. It also accepts **any** new cost from its current next hop, even a worse one, since that is the path that its packets really take.
      - title: Bad news travels slowly
        text: |
          When a link fails, a router may accept a neighbor's old route without knowing that it leads back through itself. The two then raise each other's costs in turn. This **counting to infinity** ends only at a cost that stands for unreachable, which is 16 in the protocol RIP.

          With **poisoned reverse**, a router advertises an infinite cost to the neighbor that is its next hop for that destination. It tells the truth to all others. This prevents loops of two routers, but not longer ones.
    problems:
      - id: best-of-three-offers
        title: Three offers of a route
        skill: 2
        variants:
          - {c: [1, 4, 9], d: [12, 6, 3]}
          - {c: [7, 2, 3], d: [2, 9, 5]}
          - {c: [5, 11, 2], d: [7, 4, 14]}
        prompt: |
          A distance-vector router has three neighbors. The table gives the cost of its link to each, and the cost that each advertises to network N. What is the router's own cost to N?

          | Neighbor | Link | Advertised |
          |---|---|---|
          | P | @{c[1]} | @{d[1]} |
          | Q | @{c[2]} | @{d[2]} |
          | R | @{c[3]} | @{d[3]} |
        number:
          answer: min(c + d)
          slips:
            - value: min(d)
              why: That is a neighbor's cost, without the link that leads to that neighbor.
            - value: min(d) + max(c)
              why: That picks the lowest advertisement before adding the links, and its link is the dearest.
            - value: min(c) + max(d)
              why: That picks the nearest neighbor, which is far from N.
        verify: 'count(filter(c + d, f(t) = t < answer)) == 0 and count(filter(c + d, g(t) = t == answer)) == 1'
        steps:
          - title: Price the whole trip through each neighbor
            text: |
              A packet crosses the link and then follows that neighbor's route. For P, Q and R,
              $$\begin{aligned} @{c[1]} + @{d[1]} &= @{c[1] + d[1]} \\ @{c[2]} + @{d[2]} &= @{c[2] + d[2]} \\ @{c[3]} + @{d[3]} &= @{c[3] + d[3]} \end{aligned}$$
          - title: Keep the cheapest total
            text: |
              That is @{min(c + d)}, through a neighbor that has neither the cheapest link nor the lowest advertisement.
          - title: Pass the result on
            text: |
              The router advertises @{min(c + d)}, and those who hear it add their own link costs in the same way.
        takeaway: Add the link's cost to each advertisement before comparing them.
      - id: table-after-an-update
        title: A table after an advertisement
        skill: 2
        kind: chain
        variants:
          - {c: 2, o: [5, 9, 6], a: [6, 3, 5]}
          - {c: 3, o: [4, 12, 7], a: [7, 5, 6]}
          - {c: 4, o: [6, 11, 8], a: [5, 3, 7]}
        prompt: |
          A router stores only its best route to each network. Neighbor B, over a link of cost @{c}, now advertises the costs in the last column. What are the router's costs to X, Y and Z right afterward?

          | Network | Cost | Next hop | B says |
          |---|---|---|---|
          | X | @{o[1]} | B | @{a[1]} |
          | Y | @{o[2]} | C | @{a[2]} |
          | Z | @{o[3]} | C | @{a[3]} |
        choice:
          show: 'X @{it[1]}, Y @{it[2]}, Z @{it[3]}'
          right: {value: '[a[1] + c, a[2] + c, o[3]]'}
          wrong:
            - value: '[o[1], a[2] + c, o[3]]'
              why: That keeps the old cost to X, but that route goes through B and has become worse.
            - value: a + c
              why: That takes every offer, although the route to Z through C is cheaper.
            - value: a
              why: That copies B's costs without adding the link to B.
        run:
          python: |
            out = [new + @{c} if hop == "B" else min(old, new + @{c}) for old, hop, new in zip(@{o}, "BCC", @{a})]
            print("X %d, Y %d, Z %d" % tuple(out))
        steps:
          - title: Turn the advertisement into offers
            text: |
              With the link added, going through B costs @{a[1] + c} to X, @{a[2] + c} to Y and @{a[3] + c} to Z.
          - title: Update the route that already uses this neighbor
            text: |
              The old cost of @{o[1]} to X rested on what B said before. It must rise to @{a[1] + c}.
          - title: Compare the other offers with the routes in use
            text: |
              For Y, @{a[2] + c} beats @{o[2]}, so the route moves to B. For Z, @{a[3] + c} is worse than @{o[3]}, so nothing changes.
        takeaway: Take good news from any neighbor, and bad news from the one that you route through.
      - id: estimate-after-rounds
        title: Partway to convergence
        skill: 2
        kind: chain
        variants:
          - {s: [20, 15, 9, 1], n: 2}
          - {s: [18, 12, 7, 2], n: 1}
          - {s: [16, 13, 6, 1], n: 2}
        prompt: |
          At first, each router knows only the costs of its own links. In each round, all send their distance vectors at the same moment, and then all update. What is A's cost to Z after **@{plural(n, "round")}**?
        figures:
          - alt: A, B, C and D form a chain whose links cost 2 each. Their direct links to Z cost @{s[1]}, @{s[2]}, @{s[3]} and @{s[4]}.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; B [pos="0.8,1.2!"]; C [pos="2.2,1.2!"]; D [pos="3,0!"]; Z [pos="1.5,0!"]
                A -- B [label=2]; B -- C [label=2]; C -- D [label=2]
                A -- Z [label=@{s[1]}]; B -- Z [label=@{s[2]}]; C -- Z [label=@{s[3]}]; D -- Z [label=@{s[4]}]
              }
        number:
          answer: 2 * n + s[n + 1]
          slips:
            - value: 6 + s[4]
              why: That is the final cost, but news of D's link needs three rounds to reach A.
            - value: 2 * (n - 1) + s[n]
              why: That is one round behind. Routers know their own links before the first round.
        run:
          python: |
            d = @{s}
            for _ in range(@{n}):
                d = [min([d[k]] + [2 + d[m] for m in (k - 1, k + 1) if 0 <= m < 4]) for k in range(4)]
            print(d[0])
        steps:
          - title: Write down the starting costs
            text: |
              Each router has only its direct link to Z. For A, B, C and D, those cost @{s}.
          - title: Run one round on the old values
            text: |
              A hears @{s[2]} from B, and falls to $2 + @{s[2]} = @{2 + s[2]}$. At the same moment, B hears from C and falls to $2 + @{s[3]} = @{2 + s[3]}$.
          - title: See how far the news has come
            text: |
              @{n == 1 ? "The improvement at B has not been sent yet, so A stays at" : "In the second round A hears the improved cost from B, and adds 2 to get"} @{2 * n + s[n + 1]}.
        takeaway: Each round lets a router find paths that are one link longer.
      - id: count-to-sixteen
        title: Two routers fool each other
        skill: 3
        kind: chain
        variants:
          - {c: 1}
          - {c: 2}
          - {c: 4}
        let:
          k: ceil(15 / c) - 1
        prompt: |
          Routes to N have settled when B's link to N fails. Before B can report this, A advertises its old cost. The two then advertise in turn, with no poisoned reverse or split horizon. A cost of 16 or more means unreachable. Counting A's first, which advertisement first makes its receiver compute such a cost?
        figures:
          - alt: A is linked to B at cost @{c}. B's link to N, of cost 1, has failed.
            graph: |
              graph {
                rankdir=LR; N [shape=box]
                A -- B [label=@{c}]; B -- N [label="1, fails", style=dashed, color=red]
              }
        number:
          answer: k
          slips:
            - value: k + 1
              why: That starts the count from B's old cost of 1, but A begins at @{1 + c}.
            - value: ceil((15 - c) / (2 * c))
              why: That adds @{2 * c} for each advertisement, which is the rise over an exchange of two.
        run:
          python: |
            cost, n = {"A": 1 + @{c}}, 0
            src, dst = "A", "B"
            while cost[src] < 16:
                cost[dst] = cost[src] + @{c}
                src, dst, n = dst, src, n + 1
            print(n)
        steps:
          - title: Find the stale route
            text: |
              A still believes in a cost of $@{c} + 1 = @{c + 1}$. B cannot see that this route runs through B itself, and adopts it at @{1 + 2 * c}.
          - title: Follow the echo
            text: |
              A must accept its next hop's new cost, and rises to @{1 + 3 * c}. Every advertisement adds the link's cost of @{c} again.
          - title: Count up to the limit
            text: |
              The cost has $16 - @{c + 1} = @{15 - c}$ to climb.
              $$\lceil @{15 - c}/@{c} \rceil = @{k}$$
        takeaway: In a two-router loop, the cost climbs by one link for each advertisement until it counts as infinite.
      - id: loop-of-three
        title: A loop despite poisoned reverse
        skill: 3
        kind: chain
        prompt: |
          A and B both reach N through C. All three use poisoned reverse and store only their best routes. C loses its link to N and reports it, but the report to **B** is lost. Order the events that create a loop.
        figures:
          - alt: A, B and C form a triangle of links that cost 1 each. C's link to N, also of cost 1, has failed.
            graph: |
              graph {
                layout=neato
                A [pos="0,0.55!"]; B [pos="0,-0.55!"]; C [pos="1.1,0!"]; N [shape=box, pos="2.6,0!"]
                A -- B [label=1]; A -- C [label=1]; B -- C [label=1]; C -- N [label="1, fails", style=dashed, color=red]
              }
        order:
          - text: A marks N as unreachable
            why: It believes its next hop, C. Until then, its cost of 2 beat any offer from B.
          - text: A adopts a route through B
            why: B routes through C, so it does not poison the stale cost that it sends to A.
          - text: C adopts a route through A
            why: A stops poisoning its route toward C once its next hop is B.
          - text: B raises its cost through C
            why: C has a finite cost to advertise again, and B must believe its next hop.
        steps:
          - title: Find who still believes in the old route
            text: |
              A hears C's report and drops its route. B missed it, and still has a cost of 2.
          - title: Ask whom that router may tell
            text: |
              B poisons the route only toward C. So A hears a cost of 2, and adopts it at 3.
          - title: Carry the rumor around the triangle
            text: |
              A now poisons only toward B, so C adopts its route at 4. B then rises to 5. No router ever offered a route back to its own next hop.
        takeaway: Poisoned reverse cannot stop a stale route that returns by way of a third router.
  - id: policy-and-rules
    title: Policy and Rules
    cards:
      - title: BGP puts policy first
        text: |
          **BGP** carries routes between **autonomous systems** (ASes). Each route lists the ASes on its path, and an AS rejects any that already holds its own number. In simplified form, it then compares the rest in this order.

          1. Highest **local preference**, which the operator sets.
          2. Shortest **AS path**.
          3. Lowest internal cost to the exit, called **hot potato** routing.

          A later test only breaks ties. A route with preference 200 and five ASes beats one with preference 100 and two.
      - title: Routes follow the money
        text: |
          A **customer** pays its **provider** to carry traffic, while two **peers** exchange their own and their customers' traffic for free.

          An AS advertises its own and its customers' routes to everyone. It advertises routes learned from a peer or a provider **only to its customers**. So every AS in the middle of a path has a paying customer on at least one side. A company with two providers never carries traffic from one to the other.
      - title: Match, then act
        text: |
          In a **software-defined network**, a controller fills each switch's **flow table**. A rule matches any mix of header fields, with `*` for any value, and has an action such as forward or drop.

          A packet follows only the matching rule with the **highest priority**, even if another is more specific. An exception must therefore rank above the general rule. If a rule that drops all UDP outranks one that forwards UDP port 53, the second is never used.
    problems:
      - id: best-bgp-route
        title: Four routes to one prefix
        skill: 4
        variants:
          - {p: [100, 200, 200, 150], n: [1, 4, 3, 2], c: [20, 10, 30, 5], key: R, top: Q and R}
          - {p: [200, 200, 100, 200], n: [3, 3, 2, 4], c: [25, 15, 10, 5], key: Q, top: 'P, Q and S'}
          - {p: [120, 100, 120, 120], n: [2, 1, 3, 2], c: [40, 10, 5, 30], key: S, top: 'P, R and S'}
        prompt: |
          A BGP router has four loop-free routes to one prefix. The table gives each one's local preference, AS path length and internal cost to the exit. They tie in every other way. Which does it choose?

          | Route | Pref. | Path | Cost |
          |---|---|---|---|
          | P | @{p[1]} | @{n[1]} | @{c[1]} |
          | Q | @{p[2]} | @{n[2]} | @{c[2]} |
          | R | @{p[3]} | @{n[3]} | @{c[3]} |
          | S | @{p[4]} | @{n[4]} | @{c[4]} |
        choice:
          pick: key
          shuffle: false
          options:
            - id: P
              text: Route P
              why: '@{key == "R" ? "Its path is the shortest, but it has already lost on local preference" : "It ties on preference and path length, but another exit is nearer"}.'
            - id: Q
              text: Route Q
              why: '@{key == "R" ? "It has the top preference, but path length is tested before internal cost" : "A short path cannot make up for a lower local preference"}.'
            - id: R
              text: Route R
              why: '@{key == "Q" ? "Its short path is never considered, because its preference is lower" : "Its exit is the nearest, but it loses on path length before that is tested"}.'
            - id: S
              text: Route S
              why: It has the nearest exit, but internal cost counts only among routes that tie on both earlier tests.
        run:
          python: |
            print(min(zip([-x for x in @{p}], @{n}, @{c}, "PQRS"))[3])
        steps:
          - title: Apply the operator's policy
            text: |
              The highest local preference is @{max(p)}, which keeps @{top}.
          - title: Compare the paths of those that remain
            text: |
              @{key == "R" ? "R crosses 3 ASes and Q crosses 4, so only R is left" : (key == "Q" ? "P and Q tie at 3 ASes, and S drops out with 4" : "P and S tie at 2 ASes, and R drops out with 3")}.
          - title: See whether the exits must decide
            text: |
              @{key == "R" ? "There is no tie to break, so internal cost plays no part" : "The tie goes to the exit with the lower internal cost"}. The router chooses @{key}.
        takeaway: BGP compares local preference, then AS path length, and only then the distance to the exit.
      - id: four-packets-one-table
        title: Four packets at a switch
        skill: 6
        prompt: |
          A switch has this flow table, where a larger priority wins. Each packet is listed by its destination address and TCP port. Match it to its fate.

          | Priority | To | Port | Action |
          |---|---|---|---|
          | 20 | `10.1.2.*` | `*` | Link 2 |
          | 10 | `10.*.*.*` | `*` | Link 1 |
          | 30 | `10.1.*.*` | 23 | Drop |
          | 0 | `*` | `*` | Controller |
        match:
          - left: '`10.1.2.9`, port 23'
            right: Dropped
            why: It matches every rule, and priority 30 beats the longer address match.
          - left: '`10.1.2.9`, port 80'
            right: Sent on link 2
            why: Its port escapes the drop rule, and priority 20 is the next to match.
          - left: '`10.2.1.9`, port 23'
            right: Sent on link 1
            why: The drop rule needs the address to match as well as the port.
          - left: '`192.0.2.9`, port 23'
            right: Sent to the controller
            why: Only the catch-all rule covers an address that does not start with 10.
        run:
          python: |
            rules = [(20, "10.1.2.", None, "Sent on link 2"), (10, "10.", None, "Sent on link 1"), (30, "10.1.", 23, "Dropped"), (0, "", None, "Sent to the controller")]
            for to, port in [("10.1.2.9", 23), ("10.1.2.9", 80), ("10.2.1.9", 23), ("192.0.2.9", 23)]:
                print(max(r for r in rules if to.startswith(r[1]) and r[2] in (None, port))[3])
        steps:
          - title: Put the rules in the order that they are tried
            text: |
              Their places in the table do not matter. They are tried as 30, 20, 10 and 0.
          - title: Test the top rule on every field
            text: |
              Three packets use port 23, but only one of those has an address that starts with `10.1`. It is dropped.
          - title: Let the others fall through
            text: |
              The other packet for `10.1.2.9` stops at priority 20, and `10.2.1.9` stops at 10. The last packet reaches the catch-all.
        takeaway: A flow rule applies only if all of its fields match and no matching rule has a higher priority.
      - id: rank-the-rules
        title: Priorities for a policy
        skill: 6
        kind: chain
        prompt: |
          A switch must enforce this policy. Order its four rules from the highest priority to the lowest.

          - Nobody may use port 23.
          - Apart from that, the admin's host may reach anything.
          - Other hosts may reach the server only on port 443.
          - The admin's allowed packets must all be logged.

          A packet follows only its highest matching rule, and a rule below these four forwards whatever is left.
        order:
          - text: To port 23, drop
            why: This binds even the admin, so it must outrank the admin's rule.
          - text: From the admin, log and forward
            why: Below the port 443 rule, the admin's web traffic to the server would escape the log.
          - text: To the server on port 443, forward
            why: It is an exception to the rule that shields the server.
          - text: To the server, drop
            why: It must catch only what both exceptions have passed over.
        run:
          python: |
            from itertools import permutations, product
            rules = [("To port 23, drop", lambda a, s, p: p == 23, "d"), ("From the admin, log and forward", lambda a, s, p: a, "l"), ("To the server on port 443, forward", lambda a, s, p: s and p == 443, "f"), ("To the server, drop", lambda a, s, p: s, "d")]
            def want(a, s, p):
                allowed = p != 23 and (a or not s or p == 443)
                return ("l" if a else "f") if allowed else "d"
            for o in permutations(rules):
                if all(next((r[2] for r in o if r[1](*k)), "f") == want(*k) for k in product([0, 1], [0, 1], [22, 23, 443])):
                    for r in o:
                        print(r[0])
        steps:
          - title: Find a packet on which two rules disagree
            text: |
              A packet from the admin to port 23 must be dropped, so the port 23 rule is above the admin's.
          - title: Separate the two rules that forward
            text: |
              The admin's packet to the server on port 443 matches both, and must be logged. So the admin's rule is the higher.
          - title: Place the broad drop
            text: |
              Another host's packet to the server on port 443 must get through, so the server's drop rule comes below that one.
        takeaway: To rank two rules, find a packet that matches both and ask what should happen to it.
      - id: path-that-pays
        title: The path that policy allows
        skill: 4
        kind: chain
        prompt: |
          Each arrow runs from a provider to its customer, and dashed lines join peers. Every AS passes routes from its peers and providers to its customers only. Which path does traffic from S to D take?
        figures:
          - alt: P is the provider of S. Q is the provider of Y and D. S and D are both providers of X. The peers are P and Q, S and Y, and Y and D.
            graph: |
              digraph {
                layout=neato
                P [pos="0,1.6!"]; Q [pos="2.6,1.6!"]; S [pos="0,0.7!"]; Y [pos="1.3,0.7!"]; D [pos="2.6,0.7!"]; X [pos="1.3,0!"]
                P -> S; Q -> Y; Q -> D; S -> X; D -> X
                edge [dir=none, style=dashed]
                P -> Q; S -> Y; Y -> D
              }
        choice:
          right: S, P, Q, D
          wrong:
            - text: S, X, D
              why: X would pay both providers to carry their traffic, so it does not advertise D to S.
            - text: S, Y, D
              why: Y learned that route from one peer, and does not pass it to another.
            - text: S, Y, Q, D
              why: Y would pay its provider to carry a peer's traffic, so it keeps that route from S.
        run:
          python: |
            pays = {"SP", "YQ", "DQ", "XS", "XD"}
            for p in ["SXD", "SYD", "SYQD", "SPQD"]:
                if all(p[k - 1] + p[k] in pays or p[k + 1] + p[k] in pays for k in range(1, len(p) - 1)):
                    print(", ".join(p))
        steps:
          - title: Start the advertisement at the destination
            text: |
              D announces its own prefix to all three neighbors, X, Y and Q.
          - title: Ask which of them pass it toward S
            text: |
              X heard it from a provider and Y from a peer, and S is a customer of neither. Q heard it from a customer, and tells everyone.
          - title: Follow the surviving route
            text: |
              Y keeps Q's route from S too. P may pass it to its customer S, so the only path that S learns is S, P, Q, D.
        takeaway: An AS carries traffic between two neighbors only if at least one of them is its customer.
      - id: prepending-a-path
        title: Making a backup link look worse
        skill: 4
        kind: chain
        variants:
          - {a: 2, b: 4}
          - {a: 2, b: 5}
          - {a: 3, b: 4}
        prompt: |
          A distant AS has two routes to your network, with equal local preference. The AS path has length @{a} through your backup link and @{b} through your main link. Its exit for the backup route has the lower internal cost. You can add extra copies of your AS number to the backup route. What is the fewest that moves its traffic to the main link?
        number:
          answer: b - a + 1
          slips:
            - value: b - a
              why: That only makes the paths equal, and the tie goes to the nearer exit, which is the backup's.
            - value: b + 1
              why: That is the length that the backup path must reach, and it already has @{a}.
        run:
          python: |
            print(next(k for k in range(20) if min((@{a} + k, 1, "backup"), (@{b}, 2, "main"))[2] == "main"))
        steps:
          - title: Find the test that you can influence
            text: |
              The preferences tie, so the AS path decides. Each extra copy of your number lengthens the backup path by one.
          - title: See what happens at equal lengths
            text: |
              Adding $@{b} - @{a} = @{b - a}$ makes the paths tie. Hot potato routing then still picks the backup.
          - title: Go past the tie
            text: |
              With @{b - a + 1} copies, the backup path has length @{b + 1} and loses. Had its local preference been higher, no number would have worked.
        takeaway: Padding an AS path works only where local preferences tie, and it must beat the tie-breaks too.
