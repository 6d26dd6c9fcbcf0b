skills:
  - Trace breadth-first search and use its distances
  - Decide whether a graph can be two-colored
  - Work with the discovery and finish times of depth-first search
  - Classify depth-first edges and spot directed cycles
  - Build and reason about topological orders
  - Find and use strongly connected components
lessons:
  - id: breadth-first-search
    title: Breadth-First Search
    cards:
      - title: Explore in layers
        text: |
          **Breadth-first search** (BFS) keeps a queue. It removes the oldest vertex and adds each neighbor that is not yet marked, marking it as it joins.

          Vertices therefore come out in **layers** by their **distance**, the fewest edges from the start. A shortest path steps from each layer to the next. In an undirected graph, no edge can skip a layer.

          From P, the layers here are P, then Q and R, then S, and then T. With adjacency lists, the search takes $O(V + E)$ time.
        figures:
          - alt: An undirected graph with edges PQ, PR, QS, RS and ST.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                P [pos="0,0!"]; Q [pos="0.8,0.4!"]; R [pos="0.8,-0.4!"]; S [pos="1.6,0!"]; T [pos="2.5,0!"]
                P -- Q; P -- R; Q -- S; R -- S; S -- T
              }
      - title: Two colors and odd cycles
        text: |
          A graph is **bipartite** if its vertices can take two colors so that every edge joins different colors.

          Color one vertex, and every other color in its connected piece is forced: the even BFS layers match it, and the odd layers do not. The coloring fails exactly when an edge joins two vertices of one layer, which reveals a cycle of **odd** length.

          A ring of four vertices alternates without trouble, but in a ring of three the last vertex touches both colors. If the graph has several pieces, start afresh in each.
    problems:
      - id: bfs-visit-order
        title: The order of a breadth-first search
        skill: 1
        prompt: |
          A breadth-first search starts at A and adds each vertex's unmarked neighbors to its queue in alphabetical order. Put the other vertices in the order in which they leave the queue.
        figures:
          - alt: An undirected graph with edges AC, AE, CF, EB, EF, BD and FD.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; C [pos="0.8,0.5!"]; E [pos="0.8,-0.5!"]; F [pos="1.9,0.5!"]; B [pos="1.9,-0.5!"]; D [pos="2.7,0!"]
                A -- C; A -- E; C -- F; E -- B; E -- F; B -- D; F -- D
              }
        order:
          - text: C
            why: It is the alphabetically earlier of the two neighbors of A.
          - text: E
            why: It joined the queue with C, before any vertex at distance 2.
          - text: F
            why: It was added by C, before E had its turn.
          - text: B
            why: It was added by E, so it waits behind F.
          - text: D
            why: It is the only vertex at distance 3.
        run:
          python: |
            edges, queue = "AC AE CF EB EF BD FD".split(), ["A"]
            for u in queue:
                queue += [v for v in "ABCDEF" if v not in queue and (u + v in edges or v + u in edges)]
            print(*queue[1:], sep="\n")
        steps:
          - title: Queue the neighbors of the start
            text: |
              A touches C and E, which join in that order.
          - title: Serve the oldest vertex each time
            text: |
              New vertices go to the back, and a marked one is never added again.

              | Removed | Added | Queue |
              |---|---|---|
              | C | F | E, F |
              | E | B | F, B |
              | F | D | B, D |
          - title: Empty the queue
            text: |
              B and D add nothing, so the order is C, E, F, B, D. F precedes B because the vertex that found it came earlier.
        takeaway: Alphabetical order only breaks ties among one vertex's neighbors, and the queue decides everything else.
      - id: edge-that-keeps-two-colors
        title: Adding an edge to a bipartite graph
        skill: 2
        prompt: |
          Which one of these edges can be added to the graph so that it stays bipartite?
        figures:
          - alt: An undirected graph with edges AB, BC, CD, AE, BF, FG and GH.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0.8!"]; B [pos="0.9,0.8!"]; C [pos="1.8,0.8!"]; D [pos="2.7,0.8!"]
                E [pos="0,0!"]; F [pos="0.9,0!"]; G [pos="1.8,0!"]; H [pos="2.7,0!"]
                A -- B -- C -- D; A -- E; B -- F -- G -- H
              }
        choice:
          right: E to H
          wrong:
            - text: D to E
              why: It makes no triangle, but it closes the cycle E, A, B, C, D, which has five edges.
            - text: C to H
              why: They are in different layers from A, but both layers are even, so they have the same color.
            - text: A to F
              why: Both are neighbors of B, so they share a color and the edge would close a triangle.
        run:
          python: |
            from itertools import product
            for new in ["EH", "DE", "CH", "AF"]:
                edges = "AB BC CD AE BF FG GH".split() + [new]
                if any(all(c[ord(u) - 65] != c[ord(v) - 65] for u, v in edges) for c in product((0, 1), repeat=8)): print(new[0], "to", new[1])
        steps:
          - title: Find the layers from one vertex
            text: |
              From A, they are B and E, then C and F, then D and G, and then H.
          - title: Color alternate layers alike
            text: |
              The even layers hold A, C, F and H, and the odd layers hold B, E, D and G. The graph is connected, so no other split is possible.
          - title: Look for an edge that crosses the split
            text: |
              Only E to H has one end in each group. The cycle that it closes has six edges, an even number.
        takeaway: A new edge keeps a connected graph bipartite exactly when its ends are an odd distance apart.
      - id: possible-queue
        title: A glimpse of the queue
        skill: 1
        prompt: |
          A breadth-first search from one vertex is paused. You write down the distance from the start of each vertex in its queue, from front to back. Which list could you get?
        choice:
          right: 3, 4, 4, 4, 4
          wrong:
            - text: 3, 3, 4, 4, 5
              why: Being in order is not enough. A vertex at distance 5 is added by one at distance 4, and none of those leaves while a 3 is waiting.
            - text: 3, 4, 3, 4, 4
              why: Every vertex at distance 3 is added by one at distance 2, so all of them have joined before any 4 does.
            - text: 4, 4, 4, 3, 3
              why: That puts the newest vertices at the front, as a stack would.
        steps:
          - title: See what serving one vertex adds
            text: |
              A vertex at distance $d$ adds only vertices at distance $d + 1$, and they go to the back.
          - title: Describe the queue at any moment
            text: |
              It holds what remains of one layer, followed by the start of the next. A third layer cannot begin until the front layer has gone.
          - title: Test the lists against that shape
            text: |
              The distances must never fall, and the last can exceed the first by at most 1. Only 3, 4, 4, 4, 4 passes both tests.
        takeaway: A BFS queue holds at most two consecutive layers, in order, which is why it finds shortest paths.
      - id: count-shortest-routes
        title: Counting the shortest routes
        skill: 1
        kind: chain
        variants:
          - {mid: 'A -- D; A -- E; B -- E; C -- E; C -- F', says: 'AD, AE, BE, CE and CF', W: [1, 3, 1]}
          - {mid: 'A -- D; B -- D; B -- E; B -- F; C -- F', says: 'AD, BD, BE, BF and CF', W: [2, 1, 2]}
          - {mid: 'A -- D; B -- D; B -- E; C -- E; C -- F', says: 'AD, BD, BE, CE and CF', W: [2, 2, 1]}
        prompt: |
          How many different paths from S to T use the fewest possible edges?
        figures:
          - alt: An undirected graph with edges SA, SB, SC, AB, EF, DG, EG, EH, FH, GT and HT, and also @{says}.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                S [pos="0,0!"]; A [pos="0.75,0.8!"]; B [pos="0.75,0!"]; C [pos="0.75,-0.8!"]
                D [pos="1.65,0.8!"]; E [pos="1.65,0!"]; F [pos="1.65,-0.8!"]; G [pos="2.45,0.4!"]; H [pos="2.45,-0.4!"]; T [pos="3.2,0!"]
                S -- {A B C}; A -- B; E -- F; D -- G; E -- G; E -- H; F -- H; G -- T; H -- T
                @{mid}
              }
        number:
          answer: W[1] + 2 * W[2] + W[3]
          slips:
            - value: sum(W)
              why: That counts the routes as far as D, E and F. Each route through E can then continue in two ways.
            - value: '2'
              why: That counts the edges into T. Several shortest routes arrive along each of them.
        run:
          python: |
            edges = "SA SB SC AB EF DG EG EH FH GT HT".split() + "@{mid}".replace(" -- ", "").split("; ")
            walks = ["S"]
            while not any(w[-1] == "T" for w in walks):
                walks = [w + v for w in walks for v in "ABCDEFGHT" if w[-1] + v in edges or v + w[-1] in edges]
            print(sum(w[-1] == "T" for w in walks))
        steps:
          - title: Sort the vertices into layers from S
            text: |
              The layers are A, B, C, then D, E, F, then G, H, and then T. The edges AB and EF stay within a layer, so no shortest path uses them.
          - title: Pass counts from each layer to the next
            text: |
              A vertex's count is the sum of the counts of its neighbors one layer back. A, B and C have 1 each, so D, E and F have @{W[1]}, @{W[2]} and @{W[3]}.
          - title: Carry the counts on to T
            text: |
              G gets $@{W[1]} + @{W[2]} = @{W[1] + W[2]}$ and H gets $@{W[2]} + @{W[3]} = @{W[2] + W[3]}$. T collects both, for @{W[1] + 2 * W[2] + W[3]} paths.
        takeaway: To count shortest paths, add up the counts along edges that advance exactly one BFS layer.
      - id: largest-morning-session
        title: Filling one of two sessions
        skill: 2
        kind: chain
        variants:
          - {more: 'F -- G; G -- H; G -- J', says: 'FG, GH and GJ', X: 'F, H and J', Y: 'G', big: 3, small: 1, lone: 1, rest: 'K has no conflict, so it can go in the morning too'}
          - {more: 'F -- G; G -- H; G -- J; H -- K; J -- K', says: 'FG, GH, GJ, HK and JK', X: 'F, H and J', Y: 'G and K', big: 3, small: 2, lone: 0, rest: 'No talk lies outside these two pieces'}
          - {more: 'F -- G; G -- H; G -- J; G -- K', says: 'FG, GH, GJ and GK', X: 'F, H, J and K', Y: 'G', big: 4, small: 1, lone: 0, rest: 'No talk lies outside these two pieces'}
        prompt: |
          Each of these ten talks must go in the morning or the afternoon. Two talks joined by an edge cannot be in the same session. What is the greatest number of talks that can be in the morning?
        figures:
          - alt: A graph on A, B, C, D, E, F, G, H, J and K. Its edges are AB, AD, CD and CE, and also @{says}.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                B [pos="0,1.4!"]; A [pos="0.75,1.4!"]; D [pos="1.5,1.4!"]; C [pos="2.25,1.4!"]; E [pos="3,1.4!"]
                F [pos="0.6,0.7!"]; G [pos="1.5,0.7!"]; H [pos="2.4,0.7!"]; J [pos="1.5,0!"]; K [pos="2.4,0!"]
                B -- A -- D -- C -- E; @{more}
              }
        number:
          answer: 3 + big + lone
          slips:
            - value: 2 + big + lone
              why: That puts A in the morning because the coloring starts there. Swapping the sessions within its piece gains a talk.
        run:
          python: |
            from itertools import product
            edges = "AB AD CD CE".split() + "@{more}".replace(" -- ", "").split("; ")
            at = "ABCDEFGHJK".index
            print(max(sum(c) for c in product((0, 1), repeat=10) if all(c[at(u)] != c[at(v)] for u, v in edges)))
        steps:
          - title: Two-color the piece that contains A
            text: |
              Sessions must alternate along its edges. So A and C share one session, and B, D and E share the other.
          - title: Color the rest separately
            text: |
              In the piece that contains F, the split is @{X} against @{Y}. @{rest}.
          - title: Choose the better way round for each piece
            text: |
              No edge joins different pieces, so each can send its larger side to the morning. That gives $3 + @{big} @{lone == 1 ? "+ 1" : ""} = @{3 + big + lone}$ talks.
        takeaway: Each connected piece of a bipartite graph has one split, but its two colors can be swapped independently.
  - id: depth-first-search
    title: Depth-First Search
    cards:
      - title: Go deep, then back up
        text: |
          **Depth-first search** (DFS) calls itself on each undiscovered neighbor, and completes that call before trying the next. A clock ticks once when a vertex is **discovered** and once when it is **finished**.

          Here the search from P tries Q before S. Each vertex shows its two times.

          The calls form a tree. A descendant's interval of time lies **inside** its ancestor's, and unrelated vertices have separate intervals. So R, with 3 and 4, is a descendant of Q, while S is not.
        figures:
          - alt: P has times 1 and 8, Q has 2 and 5, R has 3 and 4, and S has 6 and 7. Solid edges run from P to Q, Q to R and P to S. Dashed edges run from R to P and from S to R.
            graph: |
              digraph {
                layout=neato; node [shape=box]
                P [label="P 1/8", pos="0,0.9!"]; Q [label="Q 2/5", pos="1.6,0.9!"]; R [label="R 3/4", pos="1.6,0!"]; S [label="S 6/7", pos="0,0!"]
                P -> Q -> R; P -> S; R -> P [style=dashed]; S -> R [style=dashed]
              }
      - title: Four kinds of directed edge
        text: |
          When DFS examines an edge from $u$ to $v$, the state of $v$ classifies it.

          | State of $v$ | Edge |
          |---|---|
          | Undiscovered | **Tree** |
          | Discovered, not finished | **Back** |
          | Finished, discovered after $u$ | **Forward** |
          | Finished, discovered before $u$ | **Cross** |

          The unfinished vertices are the path of calls that led to $u$. A back edge returns to that path and closes a cycle. A directed graph has a cycle **exactly when** a full DFS finds a back edge.
    problems:
      - id: dfs-finish-order
        title: The order in which calls finish
        skill: 3
        prompt: |
          A recursive depth-first search starts at A and tries outgoing edges in alphabetical order. Put the vertices in the order in which they are **finished**.
        figures:
          - alt: A directed graph with edges from A to B, A to D, B to C, B to E, C to F, E to F and D to E.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0.9!"]; B [pos="1.1,0.9!"]; C [pos="2.2,0.9!"]; D [pos="0,0!"]; E [pos="1.1,0!"]; F [pos="2.2,0!"]
                A -> B; A -> D; B -> C; B -> E; C -> F; E -> F; D -> E
              }
        order:
          - text: F
            why: The opening descent ends there, since it has no outgoing edge.
          - text: C
            why: Its only edge led to F, which is done.
          - text: E
            why: B tries it after C, and its only neighbor is already finished.
          - text: B
            why: Both of its calls have now returned.
          - text: D
            why: A tries it only after the whole call on B is over.
          - text: A
            why: The start waits for every call below it.
        run:
          python: |
            out, seen = dict(A="BD", B="CE", C="F", D="E", E="F", F=""), set()
            def go(u):
                seen.add(u)
                for v in out[u]:
                    if v not in seen: go(v)
                print(u)
            go("A")
        steps:
          - title: Descend until there is nowhere new to go
            text: |
              Taking the earliest letter each time leads through A, B, C and F. F finishes, and then so does C.
          - title: Resume the most recent unfinished vertex
            text: |
              That is B, which still has its edge to E. E finds F already done and finishes, and B follows.
          - title: Return to the start
            text: |
              A now tries D, whose neighbor E is done. So the order is F, C, E, B, D, A.
        takeaway: A vertex finishes only after every vertex that it discovered has finished.
      - id: classify-four-edges
        title: Classifying four edges
        skill: 4
        prompt: |
          A recursive depth-first search starts at A and tries outgoing edges in alphabetical order. Match each edge to its kind.
        figures:
          - alt: A directed graph with edges from A to B, A to D, A to E, B to C, C to D, D to B and E to D.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,1!"]; B [pos="1.3,1!"]; C [pos="2.4,0.5!"]; D [pos="1.3,0!"]; E [pos="0,0!"]
                A -> B; A -> D; A -> E; B -> C; C -> D; D -> B; E -> D
              }
        match:
          - left: C to D
            right: Tree edge
            why: The search reaches D this way before A gets to try its own edge.
          - left: D to B
            right: Back edge
            why: The call on B is still open, so this closes the cycle B, C, D.
          - left: A to D
            right: Forward edge
            why: D is a descendant of A that is already finished.
          - left: E to D
            right: Cross edge
            why: D was finished in another branch before E was discovered.
        run:
          python: |
            out, seen, done, kind = dict(A="BDE", B="C", C="D", D="B", E="D"), [], set(), {}
            def go(u):
                seen.append(u)
                for v in out[u]:
                    kind[u + v] = "Tree" if v not in seen else "Back" if v not in done else "Forward" if seen.index(v) > seen.index(u) else "Cross"
                    if v not in seen: go(v)
                done.add(u)
            go("A")
            for edge in ["CD", "DB", "AD", "ED"]: print(kind[edge], "edge")
        steps:
          - title: Follow the opening descent
            text: |
              The search goes from A to B, C and D. Each step discovers a vertex, so each is a tree edge.
          - title: Examine the edge out of the deepest vertex
            text: |
              D points to B, which is still unfinished. That is a back edge. Then D, C and B finish.
          - title: Try the remaining edges of the start
            text: |
              A to D reaches a finished descendant, so it is a forward edge. A then discovers E, whose edge to D leads into an earlier branch and is a cross edge.
        takeaway: An edge's kind depends on the state of its target at the moment when the search examines it.
      - id: descendants-from-times
        title: What two timestamps reveal
        skill: 3
        kind: chain
        variants:
          - {d: 10, f: 19, h: 3}
          - {d: 15, f: 28, h: 4}
          - {d: 9, f: 24, h: 2}
        let:
          before: (d - 1 - h) / 2
          below: (f - d - 1) / 2
        prompt: |
          A depth-first search stamps each discovery and each finish with the next of the times 1, 2, 3 and so on. The vertex $v$ is discovered at time @{d} and finished at time @{f}. It lies @{h} tree edges below the root.

          How many vertices finish **before** $v$ does?
        number:
          answer: before + below
          slips:
            - value: below
              why: That counts only the descendants of $v$. Other vertices were finished before it was discovered.
            - value: before + below + h
              why: That includes the @{h} ancestors of $v$. They are discovered before it, but they finish after it.
            - value: before + below + 1
              why: That counts $v$ itself.
        verify: 2 * answer + h + 2 == f
        steps:
          - title: Account for the stamps before the discovery
            text: |
              There are @{d - 1} of them. The @{h} ancestors are still open and have used one each. Every other vertex seen so far is finished and has used two.
              $$\frac{@{d - 1} - @{h}}{2} = @{before}$$
          - title: Account for the stamps inside the interval
            text: |
              The times strictly between @{d} and @{f} belong to descendants of $v$, two for each.
              $$\frac{@{f} - @{d} - 1}{2} = @{below}$$
          - title: Combine the two groups
            text: |
              Both groups finish before $v$, and nothing else does. That makes $@{before} + @{below} = @{before + below}$ vertices.
        takeaway: At any moment of a DFS, finished vertices have used two stamps and the open path has used one each.
      - id: false-cycle-alarm
        title: A cycle test with one mark
        skill: 4
        kind: chain
        prompt: |
          This test for a directed cycle starts with `seen` empty and is called on A. On which graph does it give the wrong answer? Each pair such as AB is an edge from A to B.

          ```python
          def has_cycle(u):
              if u in seen:
                  return True
              seen.add(u)
              for v in out[u]:
                  if has_cycle(v):
                      return True
              return False
          ```
        choice:
          right: AB, AC, BD, CD
          wrong:
            - text: AB, BC, CD, DB
              why: The cycle misses the start, but the search still meets B twice and rightly reports it.
            - text: AB, AC, CD, CE
              why: Branching alone causes no second visit, so the test rightly reports no cycle.
            - text: AB, AC, CD, DA
              why: The dead end at B does not stop the search. It goes on through C and D, and rightly reports the cycle.
        run:
          python: |
            from itertools import permutations
            prompt
            for text in ["AB, AC, BD, CD", "AB, BC, CD, DB", "AB, AC, CD, CE", "AB, AC, CD, DA"]:
                edges, seen = text.split(", "), set()
                out = {u: [b for a, b in edges if a == u] for u in "ABCDE"}
                acyclic = any(all(p.index(a) < p.index(b) for a, b in edges) for p in permutations("ABCDE"))
                if has_cycle("A") == acyclic: print(text)
        steps:
          - title: Say what the code really detects
            text: |
              It reports any edge to a vertex that has been seen, whether or not that vertex is finished.
          - title: Compare that with the sign of a cycle
            text: |
              Only an edge to an unfinished vertex closes a cycle. So the test is fooled by a graph with a forward or cross edge but no back edge.
          - title: Look for two routes that merge
            text: |
              With AB, AC, BD, CD, the search finishes D by way of B and meets it again from C. It reports a cycle, although no edge leaves D.
        takeaway: Detecting a directed cycle takes three states, because a finished vertex must be told apart from an open one.
      - id: edge-that-cannot-exist
        title: An edge that the timestamps rule out
        skill: 4
        kind: chain
        prompt: |
          A depth-first search of a directed graph gives these times. Which edge **cannot** be in the graph?

          | Vertex | Discovered | Finished |
          |---|---|---|
          | A | 1 | 10 |
          | B | 2 | 5 |
          | C | 3 | 4 |
          | D | 6 | 9 |
          | E | 7 | 8 |
        choice:
          right: C to D
          wrong:
            - text: E to B
              why: An edge may lead into a branch that is already finished. It would be a cross edge.
            - text: C to A
              why: Nothing says that the graph has no cycle. This would be a back edge to an open ancestor.
            - text: A to E
              why: A need not discover all its neighbors itself. If it tries D earlier, this becomes a forward edge.
        run:
          python: |
            for a, b in ["CD", "EB", "CA", "AE"]:
                out, log = dict(A="BD", B="C", C="", D="E", E=""), []
                out[a] += b
                def go(u):
                    log.append(u)
                    for v in out[u]:
                        if v not in log: go(v)
                    log.append(u)
                go("A")
                if "".join(log) != "ABCCBDEEDA": print(a, "to", b)
        steps:
          - title: Rebuild the tree from the nested intervals
            text: |
              A contains all the others. Inside it, B contains C, and later D contains E.
          - title: State what must happen before a vertex finishes
            text: |
              All its edges are examined, and any undiscovered target is visited at once. So no edge leads to a vertex that is discovered after its source finishes.
          - title: Test each edge against that rule
            text: |
              C finishes at 4, but D is not discovered until 6. An edge from C to D would have made D a child of C.
        takeaway: A cross edge always points from a later branch of the search to an earlier one.
  - id: orders-and-components
    title: Orders and Components
    cards:
      - title: Put every edge forward
        text: |
          A **topological order** lists the vertices so that every edge points from an earlier one to a later one. It exists exactly when the graph is a **DAG**, a directed graph with no cycle.

          To build one, repeatedly output a vertex with no incoming edge and delete its outgoing edges. Every choice among the ready vertices gives a different valid order.

          With edges from P to R and from Q to R, both P and Q are ready at the start. The orders are P, Q, R and Q, P, R.
      - title: Groups that reach each other
        text: |
          A **strongly connected component** is a maximal group of vertices that can all reach one another. A vertex on no cycle is a component by itself. Here the components are P, Q, R and the lone S.

          Shrinking each component to a point leaves a DAG. A **source** component has no edge in, and a **sink** has no edge out. A search started in a sink visits exactly that component.

          **Kosaraju's algorithm** runs DFS, whose last vertex to finish is always in a source. It then reverses every edge and searches in decreasing order of finish time, collecting one component each time.
        figures:
          - alt: A directed cycle runs from P to Q to R and back to P. One more edge leads from R to S.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                P [pos="0,0!"]; Q [pos="0.55,0.7!"]; R [pos="1.1,0!"]; S [pos="2.1,0!", color=orange, style=filled]
                P -> Q -> R -> P; R -> S
              }
    problems:
      - id: earliest-ready-task
        title: Scheduling tasks as they become ready
        skill: 5
        prompt: |
          An arrow from one task to another means that the first must be done before the second. A scheduler always runs the alphabetically earliest task whose prerequisites are all done. Put the tasks in the order in which it runs them.
        figures:
          - alt: A directed graph with edges from C to A, C to B, E to B, E to F, A to D, B to D and F to D.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                C [pos="0,0.4!"]; E [pos="0,-0.4!"]; A [pos="1.2,0.75!"]; B [pos="1.2,0!"]; F [pos="1.2,-0.75!"]; D [pos="2.4,0!"]
                C -> A; C -> B; E -> B; E -> F; A -> D; B -> D; F -> D
              }
        order:
          - text: C
            why: Only C and E have no prerequisite, and C is the earlier letter.
          - text: A
            why: It is released by C and goes ahead of the waiting E.
          - text: E
            why: It is the only ready task, since B still depends on it.
          - text: B
            why: Both of its prerequisites are now done.
          - text: F
            why: D is an earlier letter, but it is still waiting for this task.
          - text: D
            why: It needs A, B and F.
        run:
          python: |
            from itertools import permutations
            edges = "CA CB EB EF AD BD FD".split()
            print(*min(p for p in permutations("ABCDEF") if all(p.index(u) < p.index(v) for u, v in edges)), sep="\n")
        steps:
          - title: Find the tasks with no incoming arrow
            text: |
              Those are C and E, so the scheduler starts with C.
          - title: Update the ready set after each task
            text: |
              A task becomes ready only when its last prerequisite is done.

              | Run | Ready afterward |
              |---|---|
              | C | A, E |
              | A | E |
              | E | B, F |
              | B | F |
              | F | D |
          - title: Check the finished order
            text: |
              In C, A, E, B, F, D, all seven arrows point from an earlier task to a later one.
        takeaway: A vertex joins a topological order only after all its incoming edges are accounted for.
      - id: count-components
        title: Counting strongly connected components
        skill: 6
        variants:
          - {more: 'B -> F; C -> G; H -> D', says: 'B to F, C to G and H to D', loops: 'A, B, F, E and around C, G, H, D', groups: 2, lone: 0, left: 'Every vertex is on one of those cycles'}
          - {more: 'B -> F; G -> C; H -> D', says: 'B to F, G to C and H to D', loops: 'A, B, F, E', groups: 1, lone: 4, left: 'C, D, G and H are on no cycle, since every route among them ends at C'}
          - {more: 'B -> E; C -> G; H -> D', says: 'B to E, C to G and H to D', loops: 'A, B, E and around C, G, H, D', groups: 2, lone: 1, left: 'F is on no cycle, since no edge enters it'}
        prompt: |
          How many strongly connected components does this graph have?
        figures:
          - alt: A directed graph with edges from A to B, B to C, D to C, E to A, F to E, F to G and G to H, and also from @{says}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0.95!"]; B [pos="1,0.95!"]; C [pos="2,0.95!"]; D [pos="3,0.95!"]
                E [pos="0,0!"]; F [pos="1,0!"]; G [pos="2,0!"]; H [pos="3,0!"]
                A -> B -> C; D -> C; F -> E -> A; F -> G -> H; @{more}
              }
        number:
          answer: groups + lone
          slips:
            - value: '1'
              why: The graph is in one piece if directions are ignored, but no directed path leads from C back to A.
        run:
          python: |
            edges = "AB BC DC EA FE FG GH".split() + "@{more}".replace(" -> ", "").split("; ")
            def reach(u):
                found = [u]
                for a in found: found += [v for w, v in edges if w == a and v not in found]
                return frozenset(found)
            print(len({reach(u) for u in "ABCDEFGH"}))
        steps:
          - title: Follow the arrows to find cycles
            text: |
              Vertices on one directed cycle can all reach each other. Here the arrows lead around @{loops}.
          - title: Check whether the two sides can merge
            text: |
              The edges from B to C and from F to G both point right. Nothing leads back, so no component spans the middle.
          - title: Count any vertices that stand alone
            text: |
              @{left}. So there are $@{groups} + @{lone} = @{groups + lone}$ components.
        takeaway: Two vertices share a strongly connected component only if there is a path in each direction.
      - id: count-valid-orders
        title: How many valid schedules there are
        skill: 5
        kind: chain
        variants:
          - {link: 'A -> F', says: 'A to F', places: 5, rule: 'F must follow A, which always leads, so it can go after any of the five'}
          - {link: 'F', says: 'none at all for F', places: 6, rule: 'F has no constraint, so it can go before all five or after any of them'}
          - {link: 'A -> F -> E', says: 'A to F and F to E', places: 4, rule: 'F must lie between A and E, which are at the two ends, so it can go in any inner gap'}
        prompt: |
          How many different topological orders do the six vertices of this graph have?
        figures:
          - alt: A directed graph on A to F. Its edges are A to B, B to C, C to E, A to D and D to E, with @{says}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; B [pos="0.85,0.65!"]; C [pos="1.85,0.65!"]; D [pos="1.35,0!"]; E [pos="2.7,0!"]; F [pos="1.35,-0.7!"]
                A -> B -> C -> E; A -> D -> E; @{link}
              }
        number:
          answer: 3 * places
          slips:
            - value: 2 * places
              why: That puts D before both B and C or after both. It can also go between them.
            - value: 6 * places
              why: That arranges B, C and D freely, but B must come before C.
            - value: 3 + places
              why: That adds the two counts. Every place for F goes with every order of the other five.
        run:
          python: |
            from itertools import permutations
            chain = "@{link}".split(" -> ")
            edges = "AB BC CE AD DE".split() + list(zip(chain, chain[1:]))
            print(sum(all(p.index(u) < p.index(v) for u, v in edges) for p in permutations("ABCDEF")))
        steps:
          - title: Set F aside and find the forced positions
            text: |
              Among the other five, A reaches them all and they all reach E. So A leads and E comes last.
          - title: Interleave the two branches
            text: |
              B must precede C, but D is unrelated to both. It can go before, between or after them, which gives 3 orders.
          - title: Insert the remaining vertex
            text: |
              @{rule}. That is @{places} places in each order.
              $$3 \times @{places} = @{3 * places}$$
        takeaway: Vertices with no path between them can be interleaved in a topological order.
      - id: kosaraju-without-reversal
        title: Forgetting to reverse the edges
        skill: 6
        kind: chain
        prompt: |
          A faulty version of Kosaraju's algorithm runs a full DFS on this graph, choosing start vertices and edges in alphabetical order. It then searches again in decreasing order of finish time, but **without reversing** the edges.

          Each tree of the second search is reported as a group. Which groups does it report?
        figures:
          - alt: Edges run in both directions between A and B, between C and D, and between E and F. Single edges run from C to A and from C to E.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0.95!"]; C [pos="1.2,0.95!"]; E [pos="2.4,0.95!"]; B [pos="0,0!"]; D [pos="1.2,0!"]; F [pos="2.4,0!"]
                A -> B [dir=both]; C -> D [dir=both]; E -> F [dir=both]; C -> A; C -> E
              }
        choice:
          right: '`ABCDEF`'
          wrong:
            - text: '`AB`, `CD`, `EF`'
              why: Those are the true components. Without the reversal, the search from C follows its edges into the other two.
            - text: '`AB`, `CDEF`'
              why: Those are the trees of the first search. The second starts from C, which finished last, and not from A.
            - text: '`ABCD`, `EF`'
              why: That starts the second search in the group that was discovered last. The order goes by finish time, and C finishes after E and F.
        run:
          python: |
            out = dict(A="B", B="A", C="ADE", D="C", E="F", F="E")
            def forest(order):
                seen = set()
                def go(u):
                    seen.add(u)
                    return "".join(go(v) for v in out[u] if v not in seen) + u
                return [go(u) for u in order if u not in seen]
            for tree in forest("".join(forest("ABCDEF"))[::-1]): print("".join(sorted(tree)))
        steps:
          - title: Find the vertex that finishes last
            text: |
              The search from A reaches only B. It restarts at C, visits D, E and F, and finishes C last.
          - title: Run the second search from there
            text: |
              All the marks have been cleared. Along the original edges, C reaches A, D and E, and through them B and F. So one tree holds all six vertices.
          - title: See what the reversal would have done
            text: |
              The edges between components would point into C, trapping that search in C and D. The other two pairs would then be found separately.
        takeaway: The last vertex to finish lies in a source component, and reversing the edges is what keeps a search inside it.
      - id: edges-to-connect-strongly
        title: The fewest new one-way links
        skill: 6
        kind: chain
        variants:
          - {more: 'A -> C; B -> C; E -> F; E -> G; D -> H', says: 'A to C, B to C, E to F, E to G and D to H', src: 'A and B', snk: 'F, G and H', s: 2, t: 3, added: 'F to A, G to B and H to A'}
          - {more: 'A -> C; B -> C; F -> E; G -> E; D -> H', says: 'A to C, B to C, F to E, G to E and D to H', src: 'A, B, F and G', snk: 'H', s: 4, t: 1, added: 'H to A, H to B, H to F and H to G'}
          - {more: 'A -> B; B -> C; E -> F; F -> G; D -> H', says: 'A to B, B to C, E to F, F to G and D to H', src: 'A', snk: 'G and H', s: 1, t: 2, added: 'G to A and H to A'}
        prompt: |
          What is the least number of directed edges that must be added to this graph so that every vertex can reach every other?
        figures:
          - alt: A directed graph with edges from C to D, D to E and E to C, and also from @{says}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                A [pos="0,0.45!"]; B [pos="0,-0.45!"]; C [pos="0.95,0!"]; D [pos="1.5,0.8!"]; E [pos="2.05,0!"]
                F [pos="3,0.45!"]; G [pos="3,-0.45!"]; H [pos="2.45,1.1!"]
                C -> D -> E -> C; @{more}
              }
        number:
          answer: max(s, t)
          slips:
            - value: s + t
              why: That repairs sources and sinks separately. One edge from a sink to a source serves both.
            - value: min(s, t)
              why: 'That leaves a component with no way @{s > t ? "in" : "out"}, since each new edge has only one @{s > t ? "head" : "tail"}.'
            - value: '6'
              why: That joins all six components in a new ring, making no use of the edges already between them.
        run:
          python: |
            names = "ABCDEFGH"
            edges = "CD DE EC".split() + "@{more}".replace(" -> ", "").split("; ")
            new = "@{added}".replace(" and ", ", ").replace(" to ", "").split(", ")
            def reach(u):
                found = [u]
                for a in found: found += [v for w, v in edges + new if w == a and v not in found]
                return found
            assert all(len(reach(u)) == 8 for u in names)
            assert len(new) in [sum(all(edge[end] != u for edge in edges) for u in names) for end in (0, 1)]
            print(len(new))
        steps:
          - title: Shrink each strongly connected component
            text: |
              C, D and E form a cycle and act as one vertex. The other five vertices are components by themselves.
          - title: Find the components that lack a way in or out
            text: |
              Nothing enters @{src}, and nothing leaves @{snk}. A new edge gives one way in and one way out, so at least $\max(@{s}, @{t}) = @{max(s, t)}$ are needed.
          - title: Show that this many are enough
            text: |
              Add the edges @{added}. Every vertex is then on a round trip through the central cycle.
        takeaway: To make a DAG of two or more components strongly connected, you need as many edges as it has sources or sinks, whichever is more.
