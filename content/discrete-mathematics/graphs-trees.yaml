skills:
  - Relate degrees to edges
  - Test for Euler and Hamilton circuits
  - Use Euler's formula for planar graphs
  - Find a chromatic number
  - Count the edges and leaves of trees
  - Build a minimum spanning tree
lessons:
  - id: degrees-and-tours
    title: Degrees and Tours
    cards:
      - title: Every edge has two ends
        text: |
          The **degree** of a vertex is the number of edge ends that meet it. Adding all the degrees counts each edge twice, so the total is always even.

          In this graph the degrees are 2, 2, 3 and 1. They add up to 8, and there are 4 edges. A **simple** graph has no loops or repeated edges.
        figures:
          - alt: A triangle on P, Q and R, with one more edge from R to S.
            graph: |
              graph {
                layout=neato
                P [pos="0,0.8!"]; Q [pos="0,0!"]; R [pos="1,0.4!"]; S [pos="2,0.4!"]
                P -- Q -- R -- P; R -- S
              }
      - title: Two kinds of round trip
        text: |
          An **Euler circuit** uses every edge once and returns to its start. A connected graph has one exactly when every degree is even. With exactly two odd vertices, there is an open trail from one to the other instead.

          A **Hamilton circuit** visits every vertex once and returns to its start. It has no such quick test, so find one or find an obstacle.
    problems:
      - id: edges-from-degrees
        title: Cables in a network
        skill: 1
        variants:
          - {a: 4, p: 5, b: 6, q: 2}
          - {a: 3, p: 6, b: 8, q: 3}
          - {a: 5, p: 7, b: 9, q: 3}
        prompt: |
          Each cable in a network joins two devices. There are @{a} devices with @{p} cables each, and the other @{b} have @{q} each. How many cables are there?
        number:
          answer: (a * p + b * q) / 2
          slips:
            - value: a * p + b * q
              why: That counts each cable at both of its ends.
        verify: iterate(f(x) = x - 2, a * p + b * q, answer) == 0
        steps:
          - title: Model the network as a graph
            text: |
              Devices are vertices and cables are edges, so the given counts are degrees.
          - title: Count the cable ends
            text: |
              Add the degrees: $@{a} \times @{p} + @{b} \times @{q} = @{a * p + b * q}$.
          - title: Pair the ends up
            text: |
              Each cable has two, so there are @{(a * p + b * q) / 2} cables.
        takeaway: The number of edges is half the sum of the degrees.
      - id: possible-degrees
        title: A list that a graph can have
        skill: 1
        kind: chain
        prompt: |
          Which list could be the degrees of a simple graph with five vertices?
        choice:
          right: 3, 3, 2, 2, 2
          wrong:
            - text: 3, 3, 3, 2, 2
              why: The sum is 13, but every edge adds 2.
            - text: 4, 3, 2, 1, 0
              why: A vertex of degree 4 touches all the others, so none has degree 0.
            - text: 4, 4, 2, 1, 1
              why: Two vertices that touch all the others give everyone degree 2 or more.
        steps:
          - title: Check the parity of each sum
            text: |
              The list that adds up to 13 would need half an edge.
          - title: Follow the consequences of the largest degrees
            text: |
              Each vertex of degree 4 adds 1 to every other degree. One rules out a 0, and two rule out a 1.
          - title: Build the remaining list
            text: |
              A five-cycle with one extra edge across it has degrees 3, 3, 2, 2, 2.
        takeaway: An even degree sum is necessary for a simple graph, but it is not sufficient.
      - id: add-one-edge
        title: One edge short of a circuit
        skill: 2
        prompt: |
          Adding which edge would give this graph an Euler circuit?
        figures:
          - alt: A graph with edges AB, BC, CD, DE, EF, FA, BF and BD.
            graph: |
              graph {
                layout=neato
                A [pos="0,1!"]; B [pos="1.2,1!"]; C [pos="2.4,1!"]; D [pos="2.2,0!"]; E [pos="1.2,-0.4!"]; F [pos="0.2,0!"]
                A -- B -- C -- D -- E -- F -- A; B -- F; B -- D
              }
        choice:
          right: DF
          wrong:
            - text: BE
              why: Both have even degree now, so that would make four odd vertices.
            - text: AD
              why: That repairs D but makes A odd, and leaves F odd.
            - text: CF
              why: That repairs F but makes C odd, and leaves D odd.
        steps:
          - title: Find every degree
            text: |
              A, C and E have degree 2, B has degree 4, and D and F have degree 3.
          - title: See what blocks a circuit
            text: |
              A circuit leaves a vertex as often as it arrives, so the odd degrees at D and F are the problem.
          - title: Repair both at once
            text: |
              The edge DF raises each to 4. The graph is connected, so it then has an Euler circuit.
        takeaway: A new edge flips the parity of both its ends.
      - id: euler-or-hamilton
        title: Circuits in four graphs
        skill: 2
        kind: chain
        prompt: |
          $K_{m,n}$ has one group of $m$ vertices and another of $n$, with all edges between the groups and none within them. Match each graph to the circuits that it has.
        match:
          - left: $K_{4,4}$
            right: Both kinds
            why: All degrees are even, and the groups are equal.
          - left: $K_{2,4}$
            right: Euler only
            why: All degrees are even, but the groups are unequal.
          - left: $K_{3,3}$
            right: Hamilton only
            why: The groups are equal, but every degree is 3.
          - left: $K_{2,3}$
            right: Neither kind
            why: Two vertices have degree 3, and the groups are unequal.
        steps:
          - title: Use degrees to test for an Euler circuit
            text: |
              Each vertex's degree is the size of the other group. So both $m$ and $n$ must be even.
          - title: See how any tour of the vertices must move
            text: |
              It alternates between the groups and ends where it began. So it can visit them all only if $m = n$, and a zigzag then does it.
          - title: Apply both tests
            text: |
              $K_{4,4}$ passes both, $K_{2,4}$ only the first, $K_{3,3}$ only the second, and $K_{2,3}$ neither.
        takeaway: Euler circuits and Hamilton circuits are independent properties.
      - id: fewest-strokes
        title: Drawing a grid
        skill: 2
        kind: chain
        variants:
          - {r: 2, c: 3}
          - {r: 3, c: 4}
          - {r: 4, c: 6}
        prompt: |
          You draw all the lines of a grid of squares with @{r} rows and @{c} columns, including its border. A stroke may turn corners and cross lines, but nothing may be retraced. What is the fewest strokes needed?
        number:
          answer: r + c - 2
          slips:
            - value: 2 * (r + c - 2)
              why: That is the number of odd vertices, and each stroke can serve two.
            - value: r + c + 2
              why: That draws each straight line separately.
        run:
          python: print(sum(((x > 0) + (x < @{r}) + (y > 0) + (y < @{c})) % 2 for x in range(@{r} + 1) for y in range(@{c} + 1)) // 2)
        steps:
          - title: Count the points where an odd number of lines meet
            text: |
              Corners have degree 2 and inner points have degree 4. The other border points have degree 3.
              $$2 \times @{r - 1} + 2 \times @{c - 1} = @{2 * (r + c - 2)}$$
          - title: Find a lower bound
            text: |
              Passing through a point uses two edges, so a stroke must start or end at each odd one. That takes at least @{r + c - 2} strokes.
          - title: Show that the bound can be met
            text: |
              Pair the odd points with @{r + c - 2} imaginary edges. Follow an Euler circuit, lifting the pen along each of those.
        takeaway: A connected graph with odd vertices splits into half as many trails as it has odd vertices.
  - id: maps-and-colors
    title: Maps and Colors
    cards:
      - title: Euler's formula
        text: |
          A **planar** graph can be drawn without crossings. If it is connected, its numbers of vertices, edges and regions obey
          $$v - e + f = 2$$
          The outside counts as a region. Walking around every region passes each edge twice, so the boundary lengths of all the regions add up to $2e$.
      - title: The chromatic number
        text: |
          The **chromatic number** is the fewest colors that give adjacent vertices different colors. Proving it takes two halves: a coloring that works, and a reason why fewer colors cannot.

          A **clique**, a set of $k$ mutually adjacent vertices, needs $k$ colors. A cycle needs two if its length is even, and three if it is odd.
    problems:
      - id: regions-from-degrees
        title: Regions of a planar drawing
        skill: 3
        kind: chain
        variants:
          - {v: 10, d: 3}
          - {v: 9, d: 4}
          - {v: 12, d: 5}
        let:
          m: v * d / 2
        prompt: |
          A connected graph with @{v} vertices, each of degree @{d}, is drawn without crossings. How many regions are there, counting the outside?
        number:
          answer: m - v + 2
          slips:
            - value: 2 * m - v + 2
              why: That uses the sum of the degrees as the number of edges.
            - value: m - v + 1
              why: That leaves out the outside region.
        verify: 2 * ((v - 1) + (answer - 1)) == v * d
        steps:
          - title: Get the edges from the degrees
            text: |
              There are $@{v} \times @{d}/2 = @{m}$.
          - title: Put the counts into Euler's formula
            text: |
              It applies because the drawing is connected and has no crossings.
              $$@{v} - @{m} + f = 2$$
          - title: Solve for the regions
            text: |
              So $f = @{m - v + 2}$, however the graph is drawn.
        takeaway: The vertices and edges of a connected planar graph fix its number of regions.
      - id: separate-pieces
        title: A drawing in several pieces
        skill: 3
        variants:
          - {v: 14, m: 17, c: 3}
          - {v: 20, m: 25, c: 4}
          - {v: 16, m: 15, c: 5}
        prompt: |
          A graph with @{v} vertices and @{m} edges has @{c} connected components. It is drawn without crossings. How many regions are there, counting the outside?
        number:
          answer: m - v + c + 1
          slips:
            - value: m - v + 2
              why: That form of Euler's formula is for a connected graph.
            - value: m - v + 2 * c
              why: That gives each component its own outside region.
        verify: (v - c) + (answer - 1) == m
        steps:
          - title: Make the graph connected without changing its regions
            text: |
              An edge between two components closes no cycle. Adding @{c - 1} such edges brings the total to @{m + c - 1}.
          - title: Apply Euler's formula to the new graph
            text: |
              Its vertices are the same as before.
              $$@{v} - @{m + c - 1} + f = 2$$
          - title: Carry the answer back
            text: |
              Both drawings have @{m - v + c + 1} regions.
        takeaway: Check that a graph is connected before using Euler's formula.
      - id: most-edges-without-short-cycles
        title: Regions of equal length
        skill: 3
        kind: chain
        variants:
          - {v: 10, k: 4}
          - {v: 20, k: 5}
          - {v: 9, k: 3}
        prompt: |
          A connected planar graph has @{v} vertices. Every region, including the outside, is bounded by a cycle of @{k} edges. How many edges does the graph have?
        number:
          answer: k * (v - 2) / (k - 2)
          slips:
            - value: 2 * (v - 2) / (k - 2)
              why: That is the number of regions.
        verify: v - answer + 2 * answer / k == 2
        steps:
          - title: Count the edges by going around the regions
            text: |
              Each edge borders two regions, so $@{k}f = 2e$.
          - title: Get a second equation
            text: |
              Euler's formula gives $f = e - @{v - 2}$.
          - title: Eliminate the regions
            text: |
              Substituting gives $@{k}e - @{k * (v - 2)} = 2e$, so there are @{k * (v - 2) / (k - 2)} edges.
        takeaway: Counting edges around regions supplies the second equation that Euler's formula needs.
      - id: color-a-wheel
        title: Coloring a wheel
        skill: 4
        prompt: |
          What is the chromatic number of this graph?
        figures:
          - alt: Five vertices A to E form a cycle, and a central vertex H is joined to all five.
            graph: |
              graph {
                layout=neato
                H [pos="1,0!"]; A [pos="1,0.95!"]; B [pos="1.9,0.3!"]; C [pos="1.56,-0.77!"]; D [pos="0.44,-0.77!"]; E [pos="0.1,0.3!"]
                A -- B -- C -- D -- E -- A; H -- {A B C D E}
              }
        choice:
          right: Four
          wrong:
            - text: Three
              why: The largest clique has three vertices, but the rim alone uses up three colors.
            - text: Five
              why: Rim vertices that are not neighbors can share a color.
            - text: Six
              why: One more than the largest degree is an upper bound, and it is not tight here.
        steps:
          - title: Deal with the vertex that touches everything
            text: |
              H needs a color that appears nowhere else.
          - title: Try two colors on the rim
            text: |
              Alternating from A gives E the same color as A, but they are neighbors. So the rim needs three.
          - title: Confirm that this many is enough
            text: |
              Use one color for A and C, one for B and D, one for E and one for H. That makes four.
        takeaway: An odd cycle can force more colors than the largest clique suggests.
      - id: exam-slots
        title: Scheduling exams
        skill: 4
        kind: chain
        prompt: |
          Six exams, A to F, must be scheduled so that no student has two at once. What is the fewest time slots needed?

          | Student | Exams |
          |---|---|
          | 1 | A, B, C |
          | 2 | B, C, D |
          | 3 | A, D, E |
          | 4 | E, F |
        choice:
          pick: '"4"'
          shuffle: false
          options:
            - id: '3'
              text: 3 slots
              why: No student has more than three exams, but different students together make A, B, C and D all clash.
            - id: '4'
              text: 4 slots
              why: Four exams all clash, and the other two can reuse their slots.
            - id: '5'
              text: 5 slots
              why: E does not need a new slot, since it can share with B.
            - id: '6'
              text: 6 slots
              why: Exams with no student in common can run together.
        run:
          python: |
            from itertools import product
            G = [(0, 1, 2), (1, 2, 3), (0, 3, 4), (4, 5)]
            print(next(k for k in range(1, 7) if any(all(len({c[x] for x in g}) == len(g) for g in G) for c in product(range(k), repeat=6))))
        steps:
          - title: Build the graph of clashes
            text: |
              Join two exams when some student takes both. Time slots are then colors.
          - title: Look for exams that all clash
            text: |
              Students 1 and 2 give every pair among A, B, C and D except AD, and student 3 gives that. So at least 4 slots are needed.
          - title: Fit the rest into those slots
            text: |
              E can share with B, and F with A. So 4 slots are enough.
        takeaway: Scheduling without clashes is coloring the graph of conflicts.
  - id: trees
    title: Trees
    cards:
      - title: Just enough edges
        text: |
          A **tree** is a connected graph with no cycle. It always has one edge fewer than it has vertices. A vertex of degree 1 is a **leaf**.

          To see why, start with $n$ separate vertices. Each edge that makes no cycle joins two pieces into one, so it takes $n - 1$ edges to reach a single piece.
      - title: The cheapest connection
        text: |
          A **minimum spanning tree** connects all the vertices with the least total weight.

          **Kruskal's algorithm** goes through the edges from lightest to heaviest, and skips any that would close a cycle. **Prim's algorithm** grows one tree from a starting vertex, always adding the lightest edge that reaches a new vertex.
    problems:
      - id: trees-in-a-forest
        title: Pieces of a forest
        skill: 5
        variants:
          - {v: 20, m: 16}
          - {v: 35, m: 28}
          - {v: 50, m: 41}
        prompt: |
          A graph has @{v} vertices, @{m} edges and no cycles. How many connected components does it have?
        number:
          answer: v - m
          slips:
            - value: v - m - 1
              why: That is how many more edges it would take to connect them.
        verify: m + (answer - 1) == v - 1
        steps:
          - title: Identify each component
            text: |
              It is connected and has no cycle, so it is a tree.
          - title: Compare vertices with edges
            text: |
              Each tree has exactly one more vertex than it has edges.
          - title: Read the count from the total surplus
            text: |
              There are $@{v} - @{m} = @{v - m}$ trees.
        takeaway: In a forest, vertices minus edges is the number of trees.
      - id: leaves-from-degrees
        title: Leaves of a tree
        skill: 5
        kind: chain
        variants:
          - {a: 3, b: 2, c: 4}
          - {a: 5, b: 3, c: 2}
          - {a: 2, b: 6, c: 7}
        let:
          s: 3 * a + 4 * b + 2 * c
          t: a + b + c
        prompt: |
          A tree has @{c} vertices of degree 2, @{a} of degree 3 and @{b} of degree 4. All the others are leaves. How many leaves are there?
        number:
          answer: s - 2 * (t - 1)
          slips:
            - value: s - 2 * t
              why: That gives the tree as many edges as vertices.
        verify: answer == iterate(f(x) = x + 2, iterate(g(x) = x + 1, 2, a), b)
        steps:
          - title: Count the edges from the vertices
            text: |
              With $L$ leaves there are $L + @{t}$ vertices, and so $L + @{t - 1}$ edges.
          - title: Add up the degrees
            text: |
              The leaves contribute $L$, and the others contribute $@{2 * c} + @{3 * a} + @{4 * b} = @{s}$.
          - title: Make the two counts agree
            text: |
              The degree sum is twice the number of edges.
              $$L + @{s} = 2(L + @{t - 1})$$
              So $L = @{s - 2 * (t - 1)}$.
        takeaway: Counting a tree's edges in two ways gives an equation for its leaves.
      - id: prim-order
        title: Growing a tree from one vertex
        skill: 6
        prompt: |
          Run Prim's algorithm from B. Put these edges in the order in which it adds them.
        figures: &weighted
          - alt: A graph with weights AB 6, AC 4, BC 3, BD 5, CE 8, CD 7 and DE 1.
            graph: |
              graph {
                layout=neato
                A [pos="0,0!"]; B [pos="1,0.7!"]; C [pos="1,-0.7!"]; D [pos="2.6,0.7!"]; E [pos="2.6,-0.7!"]
                A -- B [label=6]; A -- C [label=4]; B -- C [label=3]; B -- D [label=5]
                C -- E [label=8]; C -- D [label=7]; D -- E [label=1]
              }
        order:
          - text: BC
            why: It is the lightest of the three edges at B.
          - text: AC
            why: It becomes available once C is in the tree, and at 4 it beats BD.
          - text: BD
            why: At 5, it beats CD and CE.
          - text: DE
            why: It is the lightest of all, but must wait until the tree reaches D.
        run:
          python: |
            E = list(zip([6, 4, 3, 5, 8, 7, 1], "AB AC BC BD CE CD DE".split()))
            seen = {"B"}
            while len(seen) < 5:
                c, e = min((c, e) for c, e in E if len(seen & set(e)) == 1)
                seen |= set(e); print(e)
        steps:
          - title: Compare only the edges at the start
            text: |
              BC weighs 3, BD weighs 5 and AB weighs 6, so take BC.
          - title: Keep choosing the lightest edge out of the tree
            text: |
              From B and C it is AC, at 4. From A, B and C it is BD, at 5.
          - title: Bring in the last vertex
            text: |
              E is reached by DE for 1, rather than by CE for 8.
        takeaway: Prim's algorithm considers only edges that leave the tree built so far.
      - id: kruskal-total
        title: The cheapest set of links
        skill: 6
        variants:
          - {w: [2, 3, 4, 5, 7, 8, 9]}
          - {w: [1, 4, 5, 6, 8, 11, 12]}
          - {w: [3, 5, 6, 9, 10, 13, 15]}
        prompt: |
          What is the total weight of a minimum spanning tree of this graph?
        figures:
          - alt: A graph with weights PQ @{w[1]}, QR @{w[2]}, PR @{w[3]}, ST @{w[4]}, RT @{w[5]}, RS @{w[6]} and QS @{w[7]}.
            graph: |
              graph {
                layout=neato
                P [pos="0,0!"]; Q [pos="1,0.7!"]; R [pos="1,-0.7!"]; S [pos="2.6,0.7!"]; T [pos="2.6,-0.7!"]
                P -- Q [label=@{w[1]}]; Q -- R [label=@{w[2]}]; P -- R [label=@{w[3]}]; S -- T [label=@{w[4]}]
                R -- T [label=@{w[5]}]; R -- S [label=@{w[6]}]; Q -- S [label=@{w[7]}]
              }
        number:
          answer: w[1] + w[2] + w[4] + w[5]
          slips:
            - value: w[1] + w[2] + w[3] + w[4]
              why: The four lightest edges include a triangle and leave the graph in two pieces.
        run:
          python: |
            E = dict(zip("PQ QR PR ST RT RS QS".split(), @{w}))
            seen, total = {"S"}, 0
            while len(seen) < 5:
                c, e = min((c, e) for e, c in E.items() if len(seen & set(e)) == 1)
                seen |= set(e); total += c
            print(total)
        steps:
          - title: Take edges from the lightest upward
            text: |
              Keep PQ and QR. Skip PR, because P and R are already connected.
          - title: Continue until there is one piece
            text: |
              Keep ST, and then RT joins the two pieces. Five vertices need just these four edges.
          - title: Add the weights kept
            text: |
              The total is $@{w[1]} + @{w[2]} + @{w[4]} + @{w[5]} = @{w[1] + w[2] + w[4] + w[5]}$.
        takeaway: A cheap edge is useless if its ends are already connected.
      - id: new-link-saving
        title: A new link becomes available
        skill: 6
        kind: chain
        variants:
          - {ends: AD, w: 3, via: 'AC, BC and BD', top: 5}
          - {ends: AE, w: 2, via: 'AC, BC, BD and DE', top: 5}
          - {ends: BE, w: 4, via: 'BD and DE', top: 5}
        prompt: |
          The minimum spanning tree of this graph uses AC, BC, BD and DE. A new edge @{ends} with weight @{w} is added to the graph. By how much does the weight of the minimum spanning tree fall?
        figures: *weighted
        number:
          answer: top - w
          slips:
            - value: 13 - top + w
              why: That is the new total, not the saving.
        run:
          python: |
            def best(E):
                seen, total = {"A"}, 0
                while len(seen) < 5:
                    c, e = min((c, e) for e, c in E if len(seen & set(e)) == 1)
                    seen |= set(e); total += c
                return total
            E = list(zip("AB AC BC BD CE CD DE".split(), [6, 4, 3, 5, 8, 7, 1]))
            print(best(E) - best(E + [("@{ends}", @{w})]))
        steps:
          - title: Add the new edge to the old tree
            text: |
              It closes exactly one cycle, together with @{via}.
          - title: Break that cycle as cheaply as possible
            text: |
              Removing any one of its edges leaves a tree. The best one to remove is the heaviest, which weighs @{top}.
          - title: Find the net change
            text: |
              The swap saves $@{top} - @{w} = @{top - w}$.
        takeaway: A new edge improves a spanning tree by replacing the heaviest edge on the cycle that it closes.
