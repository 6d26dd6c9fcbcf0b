skills:
  - Convert among a drawn graph, its adjacency lists and its matrix
  - Compare the space and time costs of graph representations
  - Count the nodes that a set of words needs in a trie
  - Trace a prefix query in a standard or compressed trie
  - Trace union by size in a disjoint-set forest
  - Update parent pointers by path compression
lessons:
  - id: storing-a-graph
    title: Storing a Graph
    cards:
      - title: A matrix or a list for each vertex
        text: |
          A **graph** has $V$ **vertices** joined by $E$ **edges**, which may be directed.

          An **adjacency matrix** has a 1 in row $u$, column $v$ if there is an edge from $u$ to $v$, and a 0 otherwise. **Adjacency lists** record, for each vertex, just the vertices that its edges lead to.

          Here row 0 of the matrix is `[0, 1, 1]`, the list for 0 is `[1, 2]`, and the list for 2 is empty. An **undirected** edge is stored twice, once for each direction.
        figures:
          - alt: A directed graph with edges from 0 to 1, from 0 to 2 and from 1 to 2.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                0 [pos="0,0!"]; 1 [pos="0.8,0.6!"]; 2 [pos="1.6,0!"]
                0 -> 1; 0 -> 2; 1 -> 2
              }
      - title: Pay for every pair, or for every edge
        text: |
          A matrix has $V^2$ cells, however few edges there are. Lists need one slot for each vertex and one entry for each stored edge. With 100 vertices and 300 directed edges, that is 10,000 cells against 400 slots and entries. So lists suit **sparse** graphs, and a matrix suits **dense** ones.

          To cost a query, ask what must be read. Any one matrix cell can be read directly, but finding a vertex's neighbors takes a whole row or column. A list holds only real neighbors, but it must be searched.
    problems:
      - id: one-row-of-the-matrix
        title: One row of an adjacency matrix
        skill: 1
        variants:
          - {v: 2, row: [1, 0, 0, 1, 0], col: [0, 1, 0, 0, 1], far: [1, 1, 0, 1, 1], outs: '0 and 3', ins: '1 and 4', self: [1, 0, 1, 1, 0]}
          - {v: 3, row: [0, 1, 0, 0, 1], col: [0, 0, 1, 0, 0], far: [0, 1, 1, 0, 1], outs: '1 and 4', ins: '2', self: [0, 1, 0, 1, 1]}
        prompt: |
          In this graph's adjacency matrix, row $u$ has a 1 in column $v$ exactly when there is an edge from $u$ to $v$. The columns run from 0 to 4. What is row @{v}?
        figures:
          - alt: A directed graph with edges from 0 to 1, 1 to 2, 2 to 0, 2 to 3, 3 to 1, 3 to 4 and 4 to 2.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                0 [pos="0,0!"]; 1 [pos="0.6,0.95!"]; 2 [pos="1.2,0!"]; 3 [pos="1.8,0.95!"]; 4 [pos="2.4,0!"]
                0 -> 1; 1 -> 2; 2 -> 0; 2 -> 3; 3 -> 1; 3 -> 4; 4 -> 2
              }
        choice:
          right: '`@{row}`'
          wrong:
            - text: '`@{col}`'
              why: That marks the edges coming into @{v}, which belong in its column.
            - text: '`@{far}`'
              why: That marks every edge that touches @{v}, as if the graph were undirected.
            - text: '`@{self}`'
              why: That also joins @{v} to itself. A diagonal cell is 1 only if an edge loops back to its own vertex.
        run:
          python: |
            matrix = [[0] * 5 for _ in range(5)]
            for u, v in [(0, 1), (1, 2), (2, 0), (2, 3), (3, 1), (3, 4), (4, 2)]: matrix[u][v] = 1
            assert [r[@{v}] for r in matrix] == @{col}
            print(matrix[@{v}])
        steps:
          - title: Sort the edges at the vertex by direction
            text: |
              Arrows leave @{v} for @{outs}. What comes in from @{ins} is recorded in other rows.
          - title: Mark the column of each destination
            text: |
              Counting from 0, put a 1 in columns @{outs} and a 0 everywhere else. That gives `@{row}`.
          - title: Check the row's total
            text: |
              The row adds up to 2, which matches the two arrows that leave @{v}.
        takeaway: A vertex's row shows the edges that leave it, and its column shows the edges that enter it.
      - id: counting-stored-entries
        title: What an undirected graph takes to store
        skill: 1
        prompt: |
          This undirected graph is stored both as adjacency lists and as a full adjacency matrix of 0s and 1s. Match each quantity to its value.
        figures:
          - alt: An undirected graph on A to F, with edges AB, AC, BC, CD, CE, DE and EF.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0.9!"]; B [pos="0,0!"]; C [pos="0.9,0.45!"]; D [pos="1.8,0.9!"]; E [pos="1.8,0!"]; F [pos="2.7,0!"]
                A -- B; A -- C; B -- C; C -- D; C -- E; D -- E; E -- F
              }
        match:
          - left: Entries in the list for C
            right: '4'
            why: Its neighbors are A, B, D and E.
          - left: 0s in the row for C
            right: '2'
            why: It has no edge to F and none to itself.
          - left: Entries in all the lists
            right: '14'
            why: Each of the 7 edges appears in the lists of both its ends.
          - left: 0s in the whole matrix
            right: '22'
            why: The edges put a 1 in 14 of the 36 cells.
        run:
          python: |
            edges = "AB AC BC CD CE DE EF".split()
            rows = [[int(u + v in edges or v + u in edges) for v in "ABCDEF"] for u in "ABCDEF"]
            cells = sum(rows, [])
            print(sum(rows[2]), rows[2].count(0), sum(cells), cells.count(0), sep="\n")
        steps:
          - title: Compare one vertex's list with its row
            text: |
              The list for C names its 4 neighbors. Its row has a cell for all 6 vertices, so the other 2 cells are 0.
          - title: Count each edge from both ends
            text: |
              The edge between A and B puts B in the list for A, and A in the list for B. So the 7 edges make $2 \times 7 = 14$ entries.
          - title: Take the 1s away from all the cells
            text: |
              Each list entry matches a 1 in the matrix, which leaves $6^2 - 14 = 22$ cells holding 0.
        takeaway: Adjacency lists store exactly the 1s of the matrix, and an undirected edge accounts for two of them.
      - id: cost-of-four-queries
        title: Two queries on two representations
        skill: 2
        prompt: |
          A directed graph has $V$ vertices and $E$ edges, and $d$ edges leave the vertex $u$. It is stored either as an adjacency matrix or as unsorted lists of each vertex's **outgoing** edges. Match each task to the tightest bound on its worst-case time.
        match:
          - left: 'Matrix: test for an edge from $u$ to $v$'
            right: $O(1)$
            why: The answer is in a single cell, found by its row and column.
          - left: 'Lists: test for an edge from $u$ to $v$'
            right: $O(d)$
            why: Only the list for $u$ matters, but all of it may have to be read.
          - left: 'Matrix: find all edges into $u$'
            right: $O(V)$
            why: They are the 1s in one column, which has a cell for every vertex.
          - left: 'Lists: find all edges into $u$'
            right: $O(V + E)$
            why: Any list might mention $u$, so every list must be searched.
        steps:
          - title: Find where one particular edge is recorded
            text: |
              The matrix has a fixed cell for it, so one read is enough. In the lists, it could be any of the $d$ entries for $u$, and a missing edge means reading them all.
          - title: Find where the matrix keeps incoming edges
            text: |
              They all lie in the column for $u$. Its $V$ cells must be read, even if most hold 0.
          - title: Find where the lists keep incoming edges
            text: |
              Each edge is filed under its source, so the list for $u$ is no help. We must open all $V$ lists and may read all $E$ entries.
        takeaway: Adjacency lists are fast in one direction only, so keep a reversed copy if you often need incoming edges.
      - id: lists-packed-in-an-array
        title: Adjacency lists packed into one array
        skill: 1
        kind: chain
        prompt: |
          A directed graph on the vertices 0 to 4 keeps all its adjacency lists end to end in the array `to`. The list for vertex `u` runs from index `start[u]` up to, but not including, `start[u + 1]`. Indexes start at 0.

          ```python
          start = [0, 2, 2, 5, 6, 8]
          to = [1, 3, 3, 0, 4, 1, 3, 2]
          ```

          Which vertices have an edge **into** vertex 3?
        choice:
          right: 0, 2 and 4
          wrong:
            - text: 1 only
              why: That reads the list for vertex 3, which gives the edge that leaves it.
            - text: 0, 1 and 3
              why: That numbers only the lists that have entries. Vertex 1 has an empty list, so the later ones belong to 2, 3 and 4.
            - text: 1, 2 and 6
              why: Those are the indexes at which 3 appears in `to`. Each must be traced to the vertex whose list contains it.
        run:
          python: |
            prompt
            print("{}, {} and {}".format(*[u for u in range(5) if 3 in to[start[u]:start[u + 1]]]))
        steps:
          - title: Turn neighboring starts into list lengths
            text: |
              Subtracting each start from the next gives 2, 0, 3, 1 and 2. The repeated 2 in `start` means that no edge leaves vertex 1.
          - title: Cut the array into those lists
            text: |
              Each vertex takes its share of `to` in turn.

              | Vertex | Edges lead to |
              |---|---|
              | 0 | 1, 3 |
              | 1 | nothing |
              | 2 | 3, 0, 4 |
              | 3 | 1 |
              | 4 | 3, 2 |
          - title: Look for the target in every list
            text: |
              An edge into 3 appears in the list of its source. The lists for 0, 2 and 4 contain it.
        takeaway: In packed adjacency lists, an entry's value gives the edge's destination and its position gives the source.
      - id: memory-break-even
        title: When lists stop saving memory
        skill: 2
        kind: chain
        variants:
          - {V: 800, b: 8}
          - {V: 2000, b: 16}
          - {V: 1200, b: 4}
        let:
          M: V^2 / 8
          E: (M - 8 * V) / (2 * b)
        prompt: |
          An **undirected** graph has @{V} vertices and no loops. A full adjacency matrix uses one bit for each cell, with 8 bits to a byte. Adjacency lists use 8 bytes for each vertex plus @{b} bytes for each list entry.

          For how many edges do the two use exactly the same amount of memory?
        number:
          answer: E
          slips:
            - value: 2 * E
              why: That is the number of list entries. An undirected edge needs one in the list of each of its ends.
            - value: M / (2 * b)
              why: That leaves out the 8 bytes that the lists spend on each vertex before storing any edge.
            - value: (V^2 - 8 * V) / (2 * b)
              why: That gives each matrix cell a whole byte, but eight cells share one.
        verify: 64 * V + 8 * b * (answer + answer) == V * V
        steps:
          - title: Find the fixed cost of the matrix in bytes
            text: |
              It has a cell for every ordered pair of vertices, whatever the edges are.
              $$\frac{@{V}^2}{8} = @{commas(M)}$$
          - title: Write the cost of the lists in terms of the edges
            text: |
              The vertices take $8 \times @{V} = @{commas(8 * V)}$ bytes. Each of the $E$ edges adds two entries, or @{2 * b} bytes.
              $$@{commas(8 * V)} + @{2 * b}E = @{commas(M)}$$
          - title: Solve for the number of edges
            text: |
              Subtract the cost of the vertices, and divide by the cost of an edge.
              $$E = \frac{@{commas(M - 8 * V)}}{@{2 * b}} = @{commas(E)}$$
              That is only about @{fix(100 * E / combinations(V, 2), 1)}% of the possible edges.
        takeaway: A matrix of bits is so compact that lists save memory only when a graph is very sparse.
  - id: tries
    title: Tries
    cards:
      - title: Words share their beginnings
        text: |
          A **trie** stores words as paths from a root, one letter at each step. It has one node for each distinct **prefix**, and the root stands for the empty one. A node is **marked** if a word ends there, which can happen partway along another word.

          This trie holds be, bed and by in five nodes. Double circles show the marks.

          To list the words with a given prefix, follow its letters and collect the marks from that node down. To delete a word, unmark it and drop any nodes that no word still uses.
        figures:
          - alt: The root leads to b. The b leads to a marked e and a marked y. The e leads to a marked d.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3; node [shape=circle]
                root [shape=box]; e [shape=doublecircle]; d [shape=doublecircle]; y [shape=doublecircle]
                root -> b -> e -> d; b -> y
              }
      - title: Compress the paths that do not branch
        text: |
          A **compressed trie** labels its edges with whole strings. Apart from the root, it keeps a node only where a word ends or where paths branch.

          For grape and grass, one edge reads gra, and it branches into pe and ss. That takes four nodes in place of eight.

          A query must match the letters of each edge in turn. It fails at the first difference, but a prefix is allowed to run out partway along an edge.
        figures:
          - alt: An edge labeled gra leads from the root to an unmarked node. From there, edges labeled pe and ss lead to marked nodes.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3
                root [shape=box]; node [label="", width=0.2, shape=doublecircle]; a [shape=circle]
                root -> a [label=gra]; a -> b [label=pe]; a -> c [label=ss]
              }
    problems:
      - id: words-under-a-prefix
        title: Counting the completions of a prefix
        skill: 4
        variants:
          - {p: to, words: 'to, top, tops and toy', n: 4, leaves: 2}
          - {p: te, words: 'tea, ten and tent', n: 3, leaves: 2}
          - {p: t, words: 'tea, ten, tent, to, top, tops and toy', n: 7, leaves: 4}
        prompt: |
          In this trie, a double circle marks the end of a stored word. How many stored words begin with `@{p}`? A word counts as beginning with itself.
        figures:
          - alt: The root leads to an unmarked t, which leads to an unmarked e and a marked o. The e leads to a marked a and a marked n, and the n leads to a marked t. The o leads to a marked p and a marked y, and the p leads to a marked s.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.22; nodesep=0.12
                root [shape=box]; t [shape=circle]; e [shape=circle]
                node [shape=doublecircle]; t2 [label=t]
                root -> t; t -> e; t -> o; e -> a; e -> n; n -> t2; o -> p; o -> y; p -> s
              }
        number:
          answer: n
          slips:
            - value: leaves
              why: That counts only the leaves. A word can also end at a marked node that has children.
        run:
          python: |
            print(sum(w.startswith("@{p}") for w in "tea ten tent to top tops toy".split()))
        steps:
          - title: Walk to the node for the prefix
            text: |
              Spell `@{p}` from the root. Every word that begins this way passes through the node where you stop.
          - title: Collect the marks from there on
            text: |
              Check that node and everything beyond it, and carry on past any mark. The marked paths spell @{words}.
          - title: Compare the marks with the leaves
            text: |
              There are @{n} words. Only @{leaves} of them end at leaves, because a word such as @{p == "te" ? "ten" : "top"} is the start of a longer one.
        takeaway: The words with a given prefix are the marked nodes in that prefix's subtree, whether or not they are leaves.
      - id: nodes-for-four-words
        title: The size of a small trie
        skill: 3
        variants:
          - {W: [pin, pine, pit, spin], shared: [pin, pi], N: [3, 1, 1, 4], letters: 14}
          - {W: [team, tea, ten, eat], shared: [tea, te], N: [4, 0, 1, 3], letters: 13}
          - {W: [bar, barn, band, urban], shared: [bar, ba], N: [3, 1, 2, 5], letters: 16}
        prompt: |
          The words @{W[1]}, @{W[2]}, @{W[3]} and @{W[4]} are stored in a standard trie, with one letter for each step. The end of a word is a flag on its last node, not an extra node. How many nodes does the trie have, **including** the root?
        number:
          answer: sum(N) + 1
          slips:
            - value: sum(N)
              why: That leaves out the root, which holds no letter but is still a node.
            - value: letters + 1
              why: That gives every letter of every word its own node. Words that begin alike share those nodes.
        run:
          python: |
            print(len({w[:k] for w in @{W} for k in range(len(w) + 1)}))
        steps:
          - title: Decide when a letter needs a new node
            text: |
              A word reuses nodes only while it matches an earlier word from the very start. So @{W[4]} shares nothing, although some of its letters occur in the others.
          - title: Insert the words one at a time
            text: |
              Each adds a node for every letter after its shared prefix.

              | Word | Shared | New nodes |
              |---|---|---|
              | @{W[1]} | nothing | @{N[1]} |
              | @{W[2]} | @{shared[1]} | @{N[2]} |
              | @{W[3]} | @{shared[2]} | @{N[3]} |
              | @{W[4]} | nothing | @{N[4]} |
          - title: Add the root
            text: |
              It stands for the empty prefix, which all the words share.
              $$1 + @{N[1]} + @{N[2]} + @{N[3]} + @{N[4]} = @{sum(N) + 1}$$
        takeaway: A trie has one node for each distinct prefix, so it shares beginnings but never endings.
      - id: queries-on-long-edges
        title: Prefix queries in a compressed trie
        skill: 4
        prompt: |
          In this compressed trie, a double circle marks the end of a stored word. Match each prefix to the number of stored words that begin with it.
        figures:
          - alt: From the root, the edge sort leads to a marked node, and the edge re leads to an unmarked node. From that node, the edges port and ad lead to marked nodes. From the node after ad, the edges er and y lead to marked nodes.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.2; nodesep=0.25
                root [shape=box]; node [label="", width=0.2, shape=doublecircle]; a [shape=circle]
                root -> a [label=re]; root -> b [label=sort]; a -> c [label=ad]; a -> d [label=port]
                c -> f [label=er]; c -> g [label=y]
              }
        match:
          - left: '`r`'
            right: '4'
            why: It runs out on the edge re, and four marks lie beyond that edge.
          - left: '`rea`'
            right: '3'
            why: It runs out on the edge ad, which leads to read, reader and ready.
          - left: '`rep`'
            right: '1'
            why: It runs out on the edge port, which leads only to report.
          - left: '`real`'
            right: '0'
            why: It enters the edge ad, but its last letter differs from the d.
        run:
          python: |
            for p in ["r", "rea", "rep", "real"]:
                print(sum(w.startswith(p) for w in ["sort", "report", "read", "reader", "ready"]))
        steps:
          - title: Choose each edge by its first letter
            text: |
              All four prefixes take the edge re. After it, `rep` takes the edge port, while `rea` and `real` take the edge ad.
          - title: Check the rest of the edge
            text: |
              `real` has an l where the edge has a d, so no word matches. The other three just run out partway along an edge, which is no mismatch.
          - title: Count the marks beyond the edge
            text: |
              The edge port leads to 1 word and the edge ad to 3. The edge re leads to all 4 of those, since its own node is unmarked.
        takeaway: A prefix that ends partway along an edge matches every word beyond it, but a differing letter matches none.
      - id: nodes-freed-by-a-deletion
        title: What deleting a word frees
        skill: 3
        kind: chain
        prompt: |
          A standard trie, with one node for each letter step, holds star, start, starling and stop. Deleting a word clears its end flag and removes every node that no remaining word uses.

          Each deletion starts from the full trie. Match each to the number of nodes removed.
        match:
          - left: Delete star
            right: '0'
            why: Its whole path is still needed by start and starling.
          - left: Delete start
            right: '1'
            why: Only its last letter lies beyond star.
          - left: Delete stop
            right: '2'
            why: It shares only st with the other words.
          - left: Delete starling
            right: '4'
            why: The letters l, i, n and g lie on a branch of their own.
        run:
          python: |
            words = ["star", "start", "stop", "starling"]
            def nodes(ws): return len({w[:k] for w in ws for k in range(len(w) + 1)})
            for w in words: print(nodes(words) - nodes(set(words) - {w}))
        steps:
          - title: Say when a node must stay
            text: |
              A node is still needed if another word ends there or continues below it. So removal works back from the end of the word and stops at such a node.
          - title: Find the longest prefix that each word shares
            text: |
              The three words that begin with star all share those four letters. The word stop parts from them after st.
          - title: Count the letters beyond that prefix
            text: |
              Start has 1, starling has 4 and stop has 2. Star has none, so deleting it only clears a flag.
        takeaway: Deleting a word from a trie frees only the part of its path that no other word shares.
      - id: nodes-after-compression
        title: The size of a compressed trie
        skill: 3
        kind: chain
        variants:
          - {W: [plan, plant, plate, play, plot], forks: 'The words branch after pl and after pla. Neither is a stored word', B: 2, full: 11}
          - {W: [mind, mine, mint, moon, mood], forks: 'The words branch after m, after min and after moo. None of these is a stored word', B: 3, full: 11}
          - {W: [sun, sung, sunk, sunny, sum], forks: 'The words branch after su and after sun. But sun is a stored word and is already counted', B: 1, full: 9}
        prompt: |
          A compressed trie holds the words @{W}. Its edges carry strings. It has a root for the empty prefix, and other nodes only where a word ends or paths branch. No end-of-word character is added.

          How many nodes does it have, **including** the root?
        number:
          answer: 6 + B
          slips:
            - value: full
              why: That is the standard trie, with a node for every prefix. Unmarked nodes with one child are merged away.
            - value: '6'
              why: That counts the root and the words, but a node is also needed where paths branch without a word ending.
        run:
          python: |
            trie = {}
            for w in @{W}:
                t = trie
                for c in w: t = t.setdefault(c, {})
                t[""] = None
            def below(t): return [n for c in t if c for n in [t[c]] + below(t[c])]
            assert 1 + len(below(trie)) == @{full}
            print(1 + sum("" in t or len(t) > 1 for t in below(trie)))
        steps:
          - title: Count the nodes at which words end
            text: |
              Each of the 5 words needs a node to carry its mark, even if a longer word continues from it.
          - title: Find the branching points
            text: |
              @{forks}, so branching adds @{plural(B, "node")}.
          - title: Add the root
            text: |
              Every other prefix lies partway along an edge and needs no node.
              $$5 + @{B} + 1 = @{6 + B}$$
        takeaway: The size of a compressed trie depends on the number of words and branches, not on the lengths of the words.
  - id: disjoint-sets
    title: Disjoint Sets
    cards:
      - title: Each set is a tree
        text: |
          A **disjoint-set forest** keeps elements in separate groups. Each element points to a parent, and a **root** points to itself. `find(x)` follows the pointers up to the root, which names the set. This forest is the parent array `[0, 0, 1, 3, 3]`.

          `union(a, b)` finds both roots and, if they differ, points one at the other. **Union by size** puts the root of the set with fewer elements under the other root. Here `union(4, 2)` points 3 at 0, so only the smaller set gets deeper.
        figures:
          - alt: Two trees. In one, 2 points to 1, and 1 points to the root 0. In the other, 4 points to the root 3.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.25; nodesep=0.5; node [shape=circle]
                2 -> 1 -> 0; 4 -> 3; {rank=same; 0 3}
              }
      - title: A find can flatten its path
        text: |
          With **path compression**, a find first walks up to the root. Then it points **every node on that path** straight at the root. No other pointer changes, but anything that hangs from those nodes moves up with them.

          In the parent array `[0, 0, 1, 2]`, `find(3)` follows three links, through 2 and 1 to 0. The array becomes `[0, 0, 0, 0]`, so the same find would now follow just one link.
    problems:
      - id: size-of-a-set
        title: Reading sets from a parent array
        skill: 5
        variants:
          - {P: [0, 0, 1, 3, 3, 1, 4, 7, 2, 7], x: 5, y: 9, rx: 0, ry: 7, X: [0, 1, 2, 5, 8], Y: [7, 9], direct: 4}
          - {P: [3, 1, 1, 3, 0, 5, 4, 7, 7, 5], x: 6, y: 2, rx: 3, ry: 1, X: [0, 3, 4, 6], Y: [1, 2], direct: 4}
          - {P: [2, 4, 2, 0, 4, 1, 6, 5, 4, 6], x: 7, y: 3, rx: 4, ry: 2, X: [1, 4, 5, 7, 8], Y: [0, 2, 3], direct: 5}
        prompt: |
          This array gives the parent of each element from 0 to 9 in a disjoint-set forest. A root is its own parent.

          ```
          @{P}
          ```

          How many elements are in the set made by `union(@{x}, @{y})`?
        number:
          answer: count(X) + count(Y)
          slips:
            - value: direct
              why: That counts only the two roots and their direct children. Elements further down belong to the sets too.
            - value: count(X) + 1
              why: That moves only the element @{y}. A union joins the whole of its set.
        run:
          python: |
            parent = @{P}
            def find(v): return v if parent[v] == v else find(parent[v])
            assert [v for v in range(10) if find(v) == @{rx}] == @{X}
            assert parent.count(@{rx}) + parent.count(@{ry}) == @{direct}
            parent[find(@{y})] = find(@{x})
            print(sum(find(v) == find(@{x}) for v in range(10)))
        steps:
          - title: Follow each argument up to its root
            text: |
              Keep using an entry as the next index until it points to itself. From @{x} that ends at @{rx}, and from @{y} it ends at @{ry}.
          - title: Collect everything that reaches those roots
            text: |
              The elements @{X} lead to @{rx}. The elements @{Y} lead to @{ry}.
          - title: Join the two roots
            text: |
              Pointing @{ry} at @{rx} changes one entry, but it unites all $@{count(X)} + @{count(Y)} = @{count(X) + count(Y)}$ elements.
        takeaway: Two elements are in the same set when they reach the same root, even if their parents differ.
      - id: one-compressing-find
        title: Parents after one find
        skill: 6
        prompt: |
          Each arrow points from an element to its parent, and the root 0 is its own parent. The call `find(5)` uses full path compression. What is the parent array, for the elements 0 to 7, afterward?
        figures:
          - alt: The elements 1 and 2 point to 0. The elements 3 and 4 point to 1. The elements 5 and 6 point to 3, and 7 points to 5.
            graph: |
              digraph {
                rankdir=BT; ranksep=0.22; node [shape=circle]
                1 -> 0; 2 -> 0; 3 -> 1; 4 -> 1; 5 -> 3; 6 -> 3; 7 -> 5
              }
        choice:
          right: '`[0, 0, 0, 0, 1, 0, 3, 5]`'
          wrong:
            - text: '`[0, 0, 0, 1, 1, 0, 3, 5]`'
              why: That redirects only the 5. The 3 is on its path to the root, so it is redirected too.
            - text: '`[0, 0, 0, 0, 1, 0, 3, 0]`'
              why: That also redirects the 7. A find only goes upward, so it never sees the children of 5.
            - text: '`[0, 0, 0, 0, 0, 0, 0, 0]`'
              why: That flattens the whole tree. The elements 4, 6 and 7 are not on the path, so they keep their parents.
        run:
          python: |
            parent = [0, 0, 0, 1, 1, 3, 3, 5]
            def find(v):
                if parent[v] != v: parent[v] = find(parent[v])
                return parent[v]
            find(5)
            print(parent)
        steps:
          - title: Write the array as it stands
            text: |
              Entry $k$ is the element that the arrow from $k$ leads to. That gives `[0, 0, 0, 1, 1, 3, 3, 5]`.
          - title: List the elements that the find visits
            text: |
              It goes from 5 to 3, then to 1, and then to the root 0.
          - title: Redirect just those elements
            text: |
              Entries 5 and 3 become 0, and entry 1 already is. The array is `[0, 0, 0, 0, 1, 0, 3, 5]`.
            figures:
              - alt: The elements 1, 2, 3 and 5 point to 0. The 4 points to 1, the 6 points to 3, and the 7 points to 5.
                graph: |
                  digraph {
                    rankdir=BT; ranksep=0.3; node [shape=circle]
                    1 -> 0; 2 -> 0; 3 -> 0; 5 -> 0; 4 -> 1; 6 -> 3; 7 -> 5
                  }
        takeaway: Path compression changes the parents of the nodes on the search path and of no others.
      - id: five-unions
        title: Parents after five unions
        skill: 5
        kind: chain
        prompt: |
          The elements 0 to 5 start in separate sets, each as its own parent. These calls use union by size, with no path compression. When the sizes are equal, the root of the **first** argument stays a root.

          ```
          union(0, 1)
          union(2, 3)
          union(4, 2)
          union(1, 3)
          union(5, 1)
          ```

          What is the final parent array?
        choice:
          right: '`[2, 0, 2, 2, 2, 2]`'
          wrong:
            - text: '`[5, 0, 4, 2, 0, 5]`'
              why: That always keeps the first argument's root on top. That rule is only for ties.
            - text: '`[0, 0, 0, 2, 2, 0]`'
              why: That treats `union(1, 3)` as a tie because the heights are equal. The sizes are 2 and 3.
            - text: '`[2, 2, 2, 2, 2, 2]`'
              why: That redirects every member of the smaller set. A union changes only its root's pointer, so 1 still points to 0.
        run:
          python: |
            parent, size = list(range(6)), [1] * 6
            def find(v): return v if parent[v] == v else find(parent[v])
            for a, b in [(0, 1), (2, 3), (4, 2), (1, 3), (5, 1)]:
                a, b = find(a), find(b)
                if size[a] < size[b]: a, b = b, a
                parent[b] = a
                size[a] += size[b]
            print(parent)
        steps:
          - title: Record each root's size as the small sets form
            text: |
              The first two calls are ties, so 1 goes under 0 and 3 goes under 2. Then the lone 4 goes under 2, whose set now has 3 elements.
          - title: Replace the next arguments with their roots
            text: |
              For `union(1, 3)`, the roots are 0 and 2, with sizes 2 and 3. So 0 goes under 2, and 1 keeps 0 as its parent.
          - title: Attach the last element
            text: |
              The root of 1 is now 2, so the lone 5 goes directly under 2. The array is `[2, 0, 2, 2, 2, 2]`.
            figures:
              - alt: The elements 0, 3, 4 and 5 point to the root 2, and 1 points to 0.
                graph: |
                  digraph {
                    rankdir=BT; ranksep=0.3; node [shape=circle]
                    1 -> 0 -> 2; 3 -> 2; 4 -> 2; 5 -> 2
                  }
        takeaway: A union compares and links the two roots, not the two elements that it was given.
      - id: links-in-three-finds
        title: The work of three finds
        skill: 6
        kind: chain
        variants:
          - {F: [5, 7, 8], paths: ['5, 4, 3, 2, 1, 0', '7, 6, 2, 0', '8, 4, 0'], C: [5, 3, 2], plain: 14}
          - {F: [3, 5, 4], paths: ['3, 2, 1, 0', '5, 4, 3, 0', '4, 0'], C: [3, 3, 1], plain: 12}
          - {F: [7, 8, 3], paths: ['7, 6, 2, 1, 0', '8, 4, 3, 2, 0', '3, 0'], C: [4, 4, 1], plain: 12}
        prompt: |
          Each arrow points from an element to its parent. The calls `find(@{F[1]})`, `find(@{F[2]})` and `find(@{F[3]})` run in that order, each with full path compression.

          A call's cost is the number of links from its element to the root when the call starts. What is the total cost?
        figures:
          - alt: A chain leads from 5 through 4, 3, 2 and 1 to the root 0. Also, 7 points to 6, which points to 2, and 8 points to 4.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                0 [pos="0,1.75!"]; 1 [pos="0.66,1.4!"]; 2 [pos="1.32,1.05!"]; 3 [pos="1.98,0.7!"]; 4 [pos="2.64,0.35!"]; 5 [pos="3.2,-0.15!"]
                6 [pos="0.8,0.5!"]; 7 [pos="0.28,-0.05!"]; 8 [pos="2.08,-0.15!"]
                5 -> 4 -> 3 -> 2 -> 1 -> 0; 7 -> 6 -> 2; 8 -> 4
              }
        number:
          answer: sum(C)
          slips:
            - value: plain
              why: That measures all three paths in the original tree. Each find shortens the way for the later ones.
            - value: C[1] + 2
              why: That has the first find flatten the whole tree. It redirects only the elements on its own path.
        run:
          python: |
            parent, paths = [0, 0, 1, 2, 3, 4, 2, 6, 4], []
            for v in @{F}:
                path = [v]
                while path[-1] != 0: path.append(parent[path[-1]])
                for u in path: parent[u] = 0
                paths.append(path)
            assert [str(p)[1:-1] for p in paths] == @{paths}
            print(sum(len(p) - 1 for p in paths))
        steps:
          - title: Trace the first find and note what it redirects
            text: |
              Its path is @{paths[1]}, which costs @{C[1]}. Afterward, each of those elements points straight at 0.
          - title: Trace the second find in the changed tree
            text: |
              @{F[2]} was not on that path, so it follows its old links until it reaches an element that was. Its path is @{paths[2]}, which costs @{C[2]}.
          - title: Trace the third find and add the costs
            text: |
              Its path is now just @{paths[3]}.
              $$@{C[1]} + @{C[2]} + @{C[3]} = @{sum(C)}$$
              Without compression, the total would have been @{plain}.
        takeaway: Compressing one path also shortens the way for every element that hangs from the redirected nodes.
      - id: tallest-tree-by-size
        title: How tall union by size lets a tree get
        skill: 5
        kind: chain
        variants:
          - {n: 100, s: 70}
          - {n: 200, s: 137}
          - {n: 80, s: 69}
        let:
          m: n - s + 1
          h: floor(log2(m))
        prompt: |
          A disjoint-set forest starts with @{n} elements in separate sets. After some unions by size, with no path compression, @{s} sets remain. What is the greatest possible height of any of its trees, counted in edges?
        number:
          answer: h
          slips:
            - value: n - s
              why: That lets every union add a level, which needs a larger set to go under a smaller one.
            - value: floor(log2(n))
              why: That lets one tree draw on all @{n} elements, but the other @{s - 1} sets need at least one each.
        run:
          python: |
            tallest = [None, 0]
            for m in range(2, @{n} + 1):
                tallest.append(max(max(tallest[a] + 1, tallest[m - a]) for a in range(1, m // 2 + 1)))
            print(max(tallest[m] for m in range(1, @{n} + 1) if @{n} - m >= @{s} - 1))
        steps:
          - title: Find how large one set can be
            text: |
              The other @{s - 1} sets need at least one element each, so the largest has at most $@{n} - @{s - 1} = @{m}$.
          - title: Work out what each extra level costs
            text: |
              An element gets deeper only when its set goes under one that is at least as large. Its set then at least doubles, so a height of $h$ needs $2^h$ elements. Joining equal trees achieves exactly that.
          - title: Find the largest power of two that fits
            text: |
              A height of @{h} needs $2^@{h} = @{2^h}$ elements, which is possible. A height of @{h + 1} would need @{2^(h + 1)}, which is more than @{m}.
        takeaway: Under union by size, each extra level needs twice as many elements, so the height is at most logarithmic.
