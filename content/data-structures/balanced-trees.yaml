skills:
  - Use balance factors to test and bound AVL trees
  - Choose and carry out the rotations that restore AVL balance
  - Apply the red-black rules to a colored tree
  - Trace recoloring and rotation after a red-black insertion
  - Trace the splits of insertions into a 2-3-4 tree
  - Predict the shape of a splay tree after an access
lessons:
  - id: avl-trees
    title: AVL Trees
    cards:
      - title: Keep the two sides nearly level
        text: |
          A node's **balance factor** is the height of its left subtree minus the height of its right subtree. Heights count edges, so a leaf has height 0 and an empty subtree has height −1. A node whose only child is a left leaf has a factor of $0 - (-1) = 1$.

          An **AVL tree** is a binary search tree in which every factor is −1, 0 or 1. A tall AVL tree needs two nearly as tall subtrees, so its height is only $O(\log n)$.
      - title: A rotation lifts a child
        text: |
          A **right rotation** at a node lifts its left child into its place and moves the node down to the right. The subtree between their keys changes parents, so the sorted order is kept.

          Here a right rotation at 8 lifts 4, and 6 becomes the left child of 8. A **left rotation** is the mirror image, and one at 4 would undo this.
        figures:
          - alt: Before, 8 has children 4 and 9, and 4 has children 2 and 6. After, 4 has children 2 and 8, and 8 has children 6 and 9.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                a8 [label=8, pos="0.7,1!"]; a4 [label=4, pos="0.35,0.5!"]; a9 [label=9, pos="1.05,0.5!"]; a2 [label=2, pos="0,0!"]
                a6 [label=6, pos="0.7,0!", color=orange, style=filled]
                b4 [label=4, pos="2.4,1!"]; b2 [label=2, pos="2.05,0.5!"]; b8 [label=8, pos="2.75,0.5!"]; b9 [label=9, pos="3.1,0!"]
                b6 [label=6, pos="2.4,0!", color=orange, style=filled]
                to [shape=plain, label="→", pos="1.55,0.5!"]
                a8 -- {a4 a9}; a4 -- {a2 a6}; b4 -- {b2 b8}; b8 -- {b6 b9}
              }
      - title: One rotation or two?
        text: |
          After an insertion, walk up from the new leaf to the **lowest** node whose factor is 2 or −2. Look at the first two steps from it toward the new key.

          If they go the **same** way, rotate once at that node, lifting its taller child. If they **zigzag**, lift the grandchild twice, with a rotation at the child and then one at the node.

          Inserting 3, 1, 2 makes a zigzag. A left rotation at 1 and a right rotation at 3 put 2 on top. One such repair always rebalances the whole tree after an insertion.
    problems:
      - id: four-balance-factors
        title: Balance factors of four nodes
        skill: 1
        prompt: |
          A balance factor is the height of the left subtree minus the height of the right subtree. A leaf has height 0, and an empty subtree has height −1. Match each node to its balance factor.
        figures:
          - alt: The root 50 has children 30 and 70. The 30 has only a left child 20, which has only a left child 10. The 70 has children 60 and 80, and 80 has only a right child 90.
            graph: |
              graph {
                tree=binary
                50 -- 30; 50 -- 70; 30 -- 20; 20 -- 10; 70 -- 60; 70 -- 80; 80 -- 90 [side=right]
              }
        match:
          - left: Node 20
            right: '`1`'
            why: It has a leaf on the left and nothing on the right.
          - left: Node 30
            right: '`2`'
            why: Its left subtree has height 1, and its empty right subtree has height −1.
          - left: Node 70
            right: '`-1`'
            why: Its left subtree has height 0, and its right subtree has height 1.
          - left: Node 50
            right: '`0`'
            why: Both of its subtrees have height 2, although their sizes differ.
        run:
          python: |
            left, right = {50: 30, 30: 20, 20: 10, 70: 60}, {50: 70, 70: 80, 80: 90}
            def h(v): return 1 + max(h(left.get(v)), h(right.get(v))) if v else -1
            for v in [20, 30, 70, 50]: print(h(left.get(v)) - h(right.get(v)))
        steps:
          - title: Find the heights from the leaves upward
            text: |
              A node is one higher than its taller child. The leaves have height 0, the nodes 20 and 80 have height 1, and 30 and 70 have height 2.
          - title: Subtract right from left at each node
            text: |
              A missing child counts as −1, not as 0.

              | Node | Left | Right | Factor |
              |---|---|---|---|
              | 20 | 0 | −1 | 1 |
              | 30 | 1 | −1 | 2 |
              | 70 | 0 | 1 | −1 |
              | 50 | 2 | 2 | 0 |
          - title: See what the factors say about the tree
            text: |
              The root is perfectly level, but the factor of 2 at node 30 means that this is not an AVL tree.
        takeaway: A level root proves little, because the AVL rule must hold at every node.
      - id: lowest-unbalanced-node
        title: Where an insertion breaks the balance
        skill: 1
        variants:
          - {k: 5, parent: 10, z: 50, other: 20, note: 'That assumes that the trouble is always at the grandparent. The leaf 25 keeps the two sides of 20 within 1.', climb: 'The factors of 10, 20 and 30 each go from 0 to 1, which is allowed. But each of them grows taller', L: 3, R: 1}
          - {k: 37, parent: 35, z: 40, other: 50, note: 'The root is unbalanced too, but it is not the lowest such node.', climb: 'The factor of 35 becomes −1, which is allowed. But its height rises to 1', L: 1, R: -1}
          - {k: 75, parent: 80, z: 70, other: 50, note: 'The new key is on the shorter side of the root, so the root actually becomes level.', climb: 'The factor of 80 becomes 1, which is allowed. But its height rises to 1', L: -1, R: 1}
        prompt: |
          The key @{k} is added to this AVL tree as a leaf. Before any rotation, what is the key of the **lowest** node whose two subtrees differ in height by more than 1?
        figures:
          - alt: The root 50 has children 30 and 70. The 30 has children 20 and 40. The 20 has children 10 and 25, and 40 has only a left child 35. The 70 has only a right child 80.
            graph: |
              graph {
                tree=binary
                50 -- 30; 50 -- 70; 30 -- 20; 30 -- 40; 20 -- 10; 20 -- 25; 40 -- 35; 70 -- 80 [side=right]
              }
        number:
          answer: z
          slips:
            - value: parent
              why: That is the new leaf's parent. Having one leaf and one empty side is a difference of only 1.
            - value: other
              why: '@{note}'
        run:
          python: |
            bad = []
            def height(keys):
                if not keys: return -1
                a, b = height([k for k in keys if k < keys[0]]), height([k for k in keys if k > keys[0]])
                if abs(a - b) > 1: bad.append((keys[0], a, b))
                return 1 + max(a, b)
            height([50, 30, 70, 20, 40, 80, 10, 25, 35, @{k}])
            assert bad[0][1:] == (@{L}, @{R})
            print(bad[0][0])
        steps:
          - title: Find the only nodes whose heights can change
            text: |
              A search for @{k} ends below @{parent}. Only the nodes on the path from there to the root gain a descendant.
          - title: Climb while the factors stay in range
            text: |
              A factor is the left height minus the right height. @{climb}, so we must keep climbing.
          - title: Stop at the first factor out of range
            text: |
              At @{z}, the heights give $@{L} - @{par(R)} = @{L - R}$. This is the node at which the repair is made.
        takeaway: The lowest unbalanced node is an ancestor of the new leaf, anywhere from its grandparent up to the root.
      - id: choose-the-rotation
        title: The repair for one insertion
        skill: 2
        variants:
          - {k: 15, key: single, g: 10, second: left}
          - {k: 25, key: double, g: 30, second: right}
        prompt: |
          The key @{k} is added to this AVL tree as a leaf. Which repair makes it an AVL tree again? A right rotation at a node lifts its left child, and a left rotation lifts its right child.
        figures:
          - alt: The root 40 has children 20 and 60. The 20 has children 10 and 30.
            graph: |
              graph {
                tree=binary
                40 -- 20; 40 -- 60; 20 -- 10; 20 -- 30
              }
        choice:
          pick: key
          options:
            - id: single
              text: Rotate right at 40
              why: That hands the tall middle subtree to 40 at the same depth, so the tree leans just as far to the right.
            - id: double
              text: Rotate left at 20, then right at 40
              why: The path to 15 ends with a right turn, but only its first two steps from 40 matter, and both go left.
            - id: opposite
              text: Rotate left at 40
              why: That lifts the short side and pushes the tall left side even further down.
            - id: twice
              text: Rotate right at 20, then right at 40
              why: That lifts 10 all the way to the root, with nothing on its left. The two halves of a double rotation go in opposite directions.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]])]
            def h(t): return 1 + max(h(t[1]), h(t[2])) if t else -1
            def avl(t): return not t or abs(h(t[1]) - h(t[2])) < 2 and avl(t[1]) and avl(t[2])
            def lift(t, s):
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            for name, low, top in [("single", 0, 1), ("double", 2, 1), ("opposite", 0, 2), ("twice", 1, 1)]:
                t = build([40, 20, 60, 10, 30, @{k}])
                if low: t[1] = lift(t[1], low)
                if avl(lift(t, top)): print(name)
        steps:
          - title: Locate the lowest unbalanced node
            text: |
              The new leaf hangs from @{g}. The two sides of 20 differ by only 1, but the root's subtrees have heights 2 and 0.
          - title: Read the first two steps toward the new key
            text: |
              From 40, the path goes left to 20 and @{second} to @{g}. @{key == "single" ? "The extra height is on the outside, so lifting 20 with one right rotation raises it." : "The extra height is on the inside, so 30 must be lifted twice, over 20 and then over 40."}
          - title: Check the result
            text: |
              The new root is @{key == "single" ? 20 : 30}, and both of its subtrees have height 1.
            figures:
              - alt: '@{key == "single" ? "The root 20 has children 10 and 40. The 10 has a right child 15, and 40 has children 30 and 60." : "The root 30 has children 20 and 40. The 20 has children 10 and 25, and 40 has a right child 60."}'
                graph: |
                  graph {
                    tree=binary
                    @{key == "single" ? "20 -- 10; 20 -- 40; 10 -- 15 [side=right]; 40 -- 30; 40 -- 60" : "30 -- 20; 30 -- 40; 20 -- 10; 20 -- 25; 40 -- 60 [side=right]"}
                  }
        takeaway: Extra height on the outside needs one rotation, and extra height on the inside needs two.
      - id: six-avl-insertions
        title: Growing an AVL tree from empty
        skill: 2
        kind: chain
        variants:
          - {a: 12, b: 24, c: 30, d: 36, f: 48, g: 60}
          - {a: 5, b: 17, c: 21, d: 43, f: 56, g: 72}
        prompt: |
          The keys @{a}, @{b}, @{d}, @{g}, @{f} and @{c} are inserted in that order into an empty AVL tree, which is rebalanced after each insertion. What is the **preorder** (node, left, right) of the final tree?
        choice:
          right: '@{d}, @{b}, @{a}, @{c}, @{f}, @{g}'
          wrong:
            - text: '@{b}, @{a}, @{f}, @{d}, @{c}, @{g}'
              why: That makes no repair after the last key. Its parent and grandparent are fine, but the root's sides differ by 2.
            - text: '@{f}, @{b}, @{a}, @{d}, @{c}, @{g}'
              why: That uses a single rotation for the last repair. The path from the root zigzags, so the tree is still unbalanced.
            - text: '@{a}, @{b}, @{d}, @{c}, @{g}, @{f}'
              why: That is the plain search tree for this order, with no rotations at all.
        run:
          python: |
            def h(t): return 1 + max(h(t[1]), h(t[2])) if t else -1
            def lift(t, s):
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            def add(t, k):
                if not t: return [k, None, None]
                s = 1 if k < t[0] else 2
                c = t[s] = add(t[s], k)
                if h(c) - h(t[3 - s]) < 2: return t
                if h(c[3 - s]) > h(c[s]): t[s] = lift(c, 3 - s)
                return lift(t, s)
            def pre(t): return [t[0]] + pre(t[1]) + pre(t[2]) if t else []
            t = None
            for k in [@{a}, @{b}, @{d}, @{g}, @{f}, @{c}]: t = add(t, k)
            print(*pre(t), sep=", ")
        steps:
          - title: Insert until the balance first breaks
            text: |
              @{a}, @{b} and @{d} form a straight path to the right. A left rotation at @{a} makes @{b} the root, with the other two as its children.
          - title: Add the next two keys and repair the lowest fault
            text: |
              @{g} goes right of @{d}, and @{f} goes left of @{g}. That is a zigzag below @{d}, so a double rotation lifts @{f} above both.
          - title: Add the last key and check all its ancestors
            text: |
              @{c} goes left of @{d}. Only the root is unbalanced, and the path from it goes right to @{f} and left to @{d}.
            figures:
              - alt: The root @{b} has children @{a} and @{f}. The @{f} has children @{d} and @{g}, and @{d} has a left child @{c}.
                graph: |
                  graph {
                    tree=binary
                    @{b} -- @{a}; @{b} -- @{f}; @{f} -- @{d}; @{f} -- @{g}; @{d} -- @{c}
                    @{d} [color=orange, style=filled]
                  }
          - title: Lift the grandchild twice and read the tree
            text: |
              @{d} becomes the root, and its old child @{c} passes to @{b}. The preorder is @{d}, @{b}, @{a}, @{c}, @{f}, @{g}.
            figures:
              - alt: The root @{d} has children @{b} and @{f}. The @{b} has children @{a} and @{c}, and @{f} has a right child @{g}.
                graph: |
                  graph {
                    tree=binary
                    @{d} -- @{b}; @{d} -- @{f}; @{b} -- @{a}; @{b} -- @{c}; @{f} -- @{g} [side=right]
                  }
        takeaway: A double rotation puts the grandchild on top and hands its subtrees to the two nodes that it passed.
      - id: tallest-avl-tree
        title: How tall an AVL tree can be
        skill: 1
        kind: chain
        variants:
          - {n: 30, h: 5}
          - {n: 50, h: 6}
          - {n: 100, h: 8}
        let:
          N: '[1, 2, 4, 7, 12, 20, 33, 54, 88, 143]'
        prompt: |
          What is the greatest possible height of an AVL tree with @{n} nodes? Height is counted in edges, so a single node has height 0.
        number:
          answer: h
          slips:
            - value: floor(log2(n))
              why: That is the least possible height. An AVL tree may lean by 1 at every node, which makes it taller.
            - value: h + 1
              why: That counts levels in place of edges. A height of @{h + 1} would need at least @{N[h + 2]} nodes.
        run:
          python: |
            heights = [{-1}]
            for n in range(1, @{n} + 1):
                heights.append({1 + max(a, b) for k in range(n) for a in heights[k] for b in heights[n - 1 - k] if abs(a - b) < 2})
            print(max(heights[-1]))
        steps:
          - title: Ask how few nodes a given height needs
            text: |
              Call that number $N_h$. One subtree must have height $h - 1$, and the AVL rule lets the other be as short as $h - 2$. With the root,
              $$N_h = N_{h-1} + N_{h-2} + 1$$
          - title: Build up from the smallest trees
            text: |
              Heights 0 and 1 need 1 and 2 nodes. Continuing to height @{h + 1} gives @{N[1:h + 2]}.
          - title: Find the last height that the nodes can afford
            text: |
              @{n} nodes cover the @{N[h + 1]} needed for height @{h}, but not the @{N[h + 2]} needed for height @{h + 1}. So the greatest height is @{h}.
        takeaway: The sparsest AVL trees grow like the Fibonacci numbers, so even their height is logarithmic.
  - id: red-black-trees
    title: Red-Black Trees
    cards:
      - title: Colors that limit the height
        text: |
          A **red-black tree** is a binary search tree with a black root and two more rules.

          - A red node has no red child.
          - Every path from the root to an **empty child position** has the same number of black nodes.

          Here every such path has two black nodes. Red nodes can at most alternate with black ones, so no path has more than twice the nodes of another. Our figures draw black nodes as squares and red nodes as circles.
        figures:
          - alt: The black root 4 has a black left child 2 and a red right child 7. The 7 has black children 5 and 9.
            graph: |
              graph {
                tree=binary; node [shape=square, color=gray, style=filled]
                4 -- 2; 4 -- 7; 7 -- 5; 7 -- 9
                7 [shape=circle, color=red]
              }
      - title: The uncle decides the repair
        text: |
          A new key is added as a **red** leaf, which changes no black count. If its parent is red too, look at its **uncle**, the parent's sibling.

          **Red uncle:** make the parent and uncle black and the grandparent red. Then check the grandparent as if it were the new node.

          **Black or missing uncle:** lift the middle key of the node, parent and grandparent to the top. That takes one rotation for a straight line and two for a zigzag. Make that key black and the other two red.

          Finish by making the root black.
      - title: Four insertions, traced
        text: |
          Insert 9, 6, 3 and 1 into an empty tree. The 9 is the black root, and the 6 is its red child.

          The 3 has a red parent and no uncle. One rotation makes 6 the black root, with red children 3 and 9.

          The 1 has a red parent, 3, and a red uncle, 9. Both turn black. The 6 turns red, but as the root it goes back to black. Only the 1 is left red.
    problems:
      - id: which-rule-breaks
        title: Checking a colored tree
        skill: 3
        variants:
          - {reds: [25], marks: '25 [shape=circle, color=red]', key: black, pair: 'The only red node, 25, has a black parent and no children', B: [3, 3, 3, 2, 3]}
          - {reds: [20, 25, 70], marks: '20 [shape=circle, color=red]; 25 [shape=circle, color=red]; 70 [shape=circle, color=red]', key: valid, pair: 'The red 20 has two black children, and the red 25 and 70 are leaves', B: [2, 2, 2, 2, 2]}
          - {reds: [10, 25, 30, 70], marks: '10 [shape=circle, color=red]; 25 [shape=circle, color=red]; 30 [shape=circle, color=red]; 70 [shape=circle, color=red]', key: red, pair: 'The red 30 has the red child 25', B: [2, 2, 2, 2, 2]}
        prompt: |
          Squares are black nodes and circles are red nodes. Check this tree against the red-black rules on red children and on black counts. Which of them does it break?
        figures:
          - alt: 'The root 40 has children 20 and 60. The 20 has children 10 and 30, and 30 has only a left child 25. The 60 has only a right child 70. Red: @{reds}. The other nodes are black.'
            graph: |
              graph {
                tree=binary; node [shape=square, color=gray, style=filled]
                40 -- 20; 40 -- 60; 20 -- 10; 20 -- 30; 30 -- 25; 60 -- 70 [side=right]
                @{marks}
              }
        choice:
          pick: key
          options:
            - id: valid
              text: Neither of the two rules
              why: '@{key == "black" ? "That checks only the paths to leaves. The path to the empty left side of 60 has one black node fewer." : "The black counts agree, but that is not enough. The nodes 30 and 25 are parent and child, and both are red."}'
            - id: red
              text: Only the rule on red children
              why: No red node here has a red child. Black nodes may follow one another, and a red node may have a red grandchild.
            - id: black
              text: Only the rule on black counts
              why: The paths differ in length, but red nodes are not counted. Every path has 2 black nodes.
            - id: both
              text: Both of the two rules
              why: '@{key == "red" ? "The two reds in a row make one path long, but they add nothing to its black count." : "The longest path ends at the red 25, but its parent is black, so the rule on red children holds."}'
        run:
          python: |
            kids, reds = {40: (20, 60), 20: (10, 30), 30: (25, 0), 60: (0, 70)}, @{reds}
            def counts(v): return {n + (v not in reds) for c in kids.get(v, (0, 0)) for n in counts(c)} if v else {0}
            clash = any(v in reds and c in reds for v in kids for c in kids[v])
            print([["valid", "black"], ["red", "both"]][clash][len(counts(40)) > 1])
        steps:
          - title: Look at the neighbors of each red node
            text: |
              @{pair}. So the rule on red children @{key == "red" ? "is broken" : "holds"}.
          - title: List every place where a path can end
            text: |
              A path ends at any missing child. That includes the empty right side of 30 and the empty left side of 60, as well as the places below the leaves.
          - title: Count the black nodes on each path
            text: |
              Including the root, the counts @{key == "black" ? "differ, so this rule is broken" : "all agree, so this rule holds"}.

              | Path | Black nodes |
              |---|---|
              | 40, 20, 10 | @{B[1]} |
              | 40, 20, 30, 25 | @{B[2]} |
              | 40, 20, 30 | @{B[3]} |
              | 40, 60 | @{B[4]} |
              | 40, 60, 70 | @{B[5]} |
        takeaway: Count black nodes on the way to every missing child, not just on the way to the leaves.
      - id: repair-for-each-key
        title: Four insertions and their repairs
        skill: 4
        prompt: |
          Squares are black nodes and circles are red nodes. Each key is inserted as a red leaf into its own copy of this red-black tree. Match each key to what the standard bottom-up repair does.
        figures:
          - alt: The black root 40 has a red left child 20 and a black right child 60. The 20 has black children 10 and 30, and 30 has only a red left child 25. The 60 has red children 50 and 70.
            graph: |
              graph {
                tree=binary; node [shape=square, color=gray, style=filled]
                40 -- 20; 40 -- 60; 20 -- 10; 20 -- 30; 30 -- 25; 60 -- 50; 60 -- 70
                20 [shape=circle, color=red]; 25 [shape=circle, color=red]
                50 [shape=circle, color=red]; 70 [shape=circle, color=red]
              }
        match:
          - left: Insert 15
            right: Nothing
            why: Its parent, 10, is black.
          - left: Insert 65
            right: Recoloring only
            why: Its parent, 70, and its uncle, 50, are both red.
          - left: Insert 22
            right: Recoloring and one rotation
            why: It has no uncle, and 30, 25, 22 is a straight line.
          - left: Insert 27
            right: Recoloring and two rotations
            why: It has no uncle, and 30, 25, 27 is a zigzag.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]]), keys[0] in (20, 25, 50, 70)]
            def red(t): return bool(t) and t[3]
            def lift(t, s):
                log.append("rotate")
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            def add(t, k):
                if not t: return [k, None, None, True]
                s = 1 if k < t[0] else 2
                p = t[s] = add(t[s], k)
                if red(p) and (red(p[1]) or red(p[2])):
                    log.append("recolor")
                    t[3] = True
                    if red(t[3 - s]): t[1][3] = t[2][3] = False
                    else:
                        if red(p[3 - s]): t[s] = lift(p, 3 - s)
                        t = lift(t, s)
                        t[3] = False
                return t
            for key in [15, 65, 22, 27]:
                log = []
                add(build([40, 20, 60, 10, 30, 50, 70, 25]), key)
                print(["Recoloring only", "Recoloring and one rotation", "Recoloring and two rotations"][log.count("rotate")] if log else "Nothing")
        steps:
          - title: Find each new leaf's parent and its color
            text: |
              15 lands under the black 10, so no rule is broken. 65 lands under the red 70, and both 22 and 27 land under the red 25.
          - title: Check the uncle where the parent is red
            text: |
              The uncle of 65 is the red 50. So 50 and 70 turn black and 60 turns red, which is fine below the black root. The zigzag shape does not matter in this case.
          - title: Use the shape where there is no uncle
            text: |
              Of 22, 25 and 30, the middle key is the parent, which one rotation lifts. Of 25, 27 and 30, it is the new leaf, which must be lifted twice.
        takeaway: Check the parent's color, then the uncle's color, and only then the shape of the path.
      - id: red-keys-after-six
        title: The red keys after six insertions
        skill: 4
        kind: chain
        variants:
          - {a: 20, b: 30, c: 50, d: 60, f: 70, g: 80}
          - {a: 11, b: 26, c: 34, d: 47, f: 58, g: 93}
        prompt: |
          The keys @{c}, @{a}, @{b}, @{f}, @{d} and @{g} are inserted in that order into an empty red-black tree. Each is added as a red leaf and followed by the standard bottom-up repair. Which keys are red at the end?
        choice:
          right: '@{d} and @{g}'
          wrong:
            - text: '@{g} only'
              why: That turns @{c} and @{f} black but leaves @{d} black too, which gives the right side an extra black node.
            - text: '@{c}, @{f} and @{g}'
              why: That is the state before the last repair, in which the red @{f} has a red child.
            - text: '@{b}, @{d} and @{g}'
              why: A recoloring does reach @{b}, but it is the root, so it is made black again.
        run:
          python: |
            def red(t): return bool(t) and t[3]
            def lift(t, s):
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            def add(t, k):
                if not t: return [k, None, None, True]
                s = 1 if k < t[0] else 2
                p = t[s] = add(t[s], k)
                if red(p) and (red(p[1]) or red(p[2])):
                    t[3] = True
                    if red(t[3 - s]): t[1][3] = t[2][3] = False
                    else:
                        if red(p[3 - s]): t[s] = lift(p, 3 - s)
                        t = lift(t, s)
                        t[3] = False
                return t
            t = None
            for k in [@{c}, @{a}, @{b}, @{f}, @{d}, @{g}]:
                t = add(t, k)
                t[3] = False
            def reds(t): return reds(t[1]) + [t[0]] * t[3] + reds(t[2]) if t else []
            print(*reds(t), sep=" and ")
        steps:
          - title: Insert until two reds meet
            text: |
              @{b} lands under the red @{a} and has no uncle. Two rotations make @{b} the black root, with red children @{a} and @{c}.
          - title: Add the fourth key and look at its uncle
            text: |
              @{f} has the red parent @{c} and the red uncle @{a}. Both turn black, and the root ends black as always.
          - title: Add the fifth key and look at the shape
            text: |
              @{d} lands under the red @{f} with no uncle. Two rotations lift it into the place of @{c}. It turns black, with red children @{c} and @{f}.
          - title: Add the last key and pass the red upward
            text: |
              @{g} has a red parent and a red uncle. They turn black, and @{d} turns red. Its own parent is black, so the repair ends with @{d} and @{g} red.
            figures:
              - alt: The black root @{b} has a black left child @{a} and a red right child @{d}. The @{d} has black children @{c} and @{f}, and @{f} has a red right child @{g}.
                graph: |
                  graph {
                    tree=binary; node [shape=square, color=gray, style=filled]
                    @{b} -- @{a}; @{b} -- @{d}; @{d} -- @{c}; @{d} -- @{f}; @{f} -- @{g} [side=right]
                    @{d} [shape=circle, color=red]; @{g} [shape=circle, color=red]
                  }
        takeaway: A recoloring moves one black from the grandparent down to both its children, so no path's count changes.
      - id: repair-that-climbs
        title: An insertion deep in a red-black tree
        skill: 4
        kind: chain
        variants:
          - {k: 42, side: right}
          - {k: 35, side: left}
        prompt: |
          Squares are black nodes and circles are red nodes. The key @{k} is inserted as a red leaf, and the standard bottom-up repair runs to its end. Which key is then the root, and which keys are red?
        figures:
          - alt: The black root 30 has a black left child 15 and a red right child 60. The 60 has black children 45 and 75. The 45 has red children 40 and 50.
            graph: |
              graph {
                tree=binary; node [shape=square, color=gray, style=filled]
                30 -- 15; 30 -- 60; 60 -- 45; 60 -- 75; 45 -- 40; 45 -- 50
                60 [shape=circle, color=red]; 40 [shape=circle, color=red]; 50 [shape=circle, color=red]
              }
        choice:
          right: Root 45; red 30, @{k}, 60
          wrong:
            - text: Root 30; red @{k}, 45, 60
              why: That stops after one recoloring, which leaves the red 45 under the red 60.
            - text: Root 60; red 30, @{k}, 45
              why: That rotates only once. The path 30, 60, 45 is a zigzag, so the red 45 would end up under the red 30.
            - text: Root 30; red @{k}, 45
              why: That turns 60 black, as if its sibling were red. The right side would then have more black nodes than the left.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]]), keys[0] in (40, 50, 60)]
            def red(t): return bool(t) and t[3]
            def lift(t, s):
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            def add(t, k):
                if not t: return [k, None, None, True]
                s = 1 if k < t[0] else 2
                p = t[s] = add(t[s], k)
                if red(p) and (red(p[1]) or red(p[2])):
                    t[3] = True
                    if red(t[3 - s]): t[1][3] = t[2][3] = False
                    else:
                        if red(p[3 - s]): t[s] = lift(p, 3 - s)
                        t = lift(t, s)
                        t[3] = False
                return t
            t = add(build([30, 15, 60, 45, 75, 40, 50]), @{k})
            def reds(t): return reds(t[1]) + [str(t[0])] * t[3] + reds(t[2]) if t else []
            print(f"Root {t[0]}; red", ", ".join(reds(t)))
        steps:
          - title: Repair the clash at the new leaf
            text: |
              @{k} becomes the @{side} child of the red 40, and its uncle 50 is red. So 40 and 50 turn black, and 45 turns red.
          - title: Check the grandparent as if it were new
            text: |
              The red 45 now has a red parent, 60. Its uncle 15 is black, so this clash needs rotations, and the path 30, 60, 45 is a zigzag.
          - title: Lift the middle key and recolor
            text: |
              Two rotations make 45 the black root, with red children 30 and 60. They take over its old subtrees, and @{k} stays red.
            figures:
              - alt: The black root 45 has red children 30 and 60. The 30 has black children 15 and 40, and 40 has the red @{side} child @{k}. The 60 has black children 50 and 75.
                graph: |
                  graph {
                    tree=binary; node [shape=square, color=gray, style=filled]
                    45 -- 30; 45 -- 60; 30 -- 15; 30 -- 40; 60 -- 50; 60 -- 75; 40 -- @{k} [side=@{side}]
                    30 [shape=circle, color=red]; 60 [shape=circle, color=red]; @{k} [shape=circle, color=red]
                  }
        takeaway: A recoloring can move a clash two levels up, where a different uncle may call for a different repair.
      - id: most-lopsided-tree
        title: How lopsided a red-black tree can be
        skill: 3
        kind: chain
        variants:
          - {m: 5}
          - {m: 2}
          - {m: 10}
        let:
          b: floor(log2(m + 1))
        prompt: |
          In a red-black tree, the root is black, no red node has a red child, and all paths from the root to an empty child position have equally many black nodes.

          The root's left subtree has exactly @{m} keys. What is the greatest possible number of keys in its right subtree?
        number:
          answer: 2^(2 * b + 1) - 1
          slips:
            - value: 2^(2 * b) - 1
              why: That starts the right subtree with a black node. Its parent is black, so it can start with a red one and gain a level.
            - value: 2 * m
              why: The factor of two limits the lengths of paths. Twice as many levels can hold far more than twice as many keys.
        run:
          python: |
            black, best = {0}, 0
            for level in range(4):
                sizes = black | {1 + a + b for a in black for b in black}
                if @{m} in sizes: best = max(sizes)
                black = {1 + a + b for a in sizes for b in sizes}
            assert min(black) > @{m}
            print(best)
        steps:
          - title: Find the greatest black count that the small side allows
            text: |
              If every path through a subtree has $b$ black nodes, its top $b$ levels are full. A count of @{b + 1} would need $2^@{b + 1} - 1 = @{2^(b + 1) - 1}$ keys, so @{m} keys allow at most $b = @{b}$. That is reached with the spare keys as red leaves.
          - title: Stretch the paths on the other side
            text: |
              Each path there must also have @{plural(b, "black node")}. It can begin with a red node and put another below each black one, for $2 \times @{b} + 1 = @{2 * b + 1}$ levels.
          - title: Fill all of those levels
            text: |
              Full levels of alternating color break no rule.
              $$2^@{2 * b + 1} - 1 = @{2^(2 * b + 1) - 1}$$
        takeaway: A red-black tree balances the lengths of its paths, which still lets two subtrees differ greatly in size.
  - id: multiway-and-splay-trees
    title: 2-3-4 Trees and Splay Trees
    cards:
      - title: Wider nodes that split
        text: |
          A node of a **2-3-4 tree** holds one to three sorted keys. Unless it is a leaf, it has a child for each range that they mark out. All leaves are at one depth.

          **Top-down insertion** splits every full node that it meets on the way down. The **middle** key moves up to the parent, or into a new root, and the other two become separate nodes. The new key then joins a leaf.

          Inserting 9 into the lone node `[2, 5, 7]` gives this tree.
        figures:
          - alt: The root holds 5. Its left leaf holds 2, and its right leaf holds 7 and 9.
            graph: |
              graph {
                node [shape=box]; ordering=out; ranksep=0.3
                5 -- 2; 5 -- "7, 9"
              }
      - title: Splaying brings a key to the root
        text: |
          A **splay tree** is a search tree that rotates each accessed key $x$ to the root. It works upward from $x$, two levels at a time.

          - **Zig-zig:** $x$ and its parent are children on the same side. Lift the **parent** over the grandparent, and then $x$ over the parent.
          - **Zig-zag:** they are on opposite sides. Lift $x$ twice.
          - **Zig:** the parent is the root. Lift $x$ once.

          Each lift is a rotation, so the subtree between the two keys passes to the node that moves down.
      - title: One zig-zig, traced
        text: |
          Suppose that the root 9 has the left child 6, whose children are 2 and 7. We access 2.

          Lifting 6 over 9 passes the 7 to 9. Lifting 2 over 6 then makes 2 the root. A single access can take linear time, but splaying reshapes long paths so that the amortized cost is $O(\log n)$.
        figures:
          - alt: Before, 9 has left child 6, which has children 2 and 7. After, 2 has right child 6, which has right child 9, which has left child 7.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                a9 [label=9, pos="0.7,1.35!"]; a6 [label=6, pos="0.35,0.9!"]; a7 [label=7, pos="0.7,0.45!"]
                a2 [label=2, pos="0,0.45!", color=orange, style=filled]
                b2 [label=2, pos="1.9,1.35!", color=orange, style=filled]
                b6 [label=6, pos="2.25,0.9!"]; b9 [label=9, pos="2.6,0.45!"]; b7 [label=7, pos="2.25,0!"]
                to [shape=plain, label="→", pos="1.35,0.9!"]
                a9 -- a6; a6 -- {a2 a7}; b2 -- b6 -- b9 -- b7
              }
    problems:
      - id: node-of-the-new-key
        title: Inserting into a full leaf
        skill: 5
        variants:
          - {a: 35, b: 45, k: 50, c: 55}
          - {a: 32, b: 38, k: 41, c: 57}
        prompt: |
          The key @{k} is inserted into this 2-3-4 tree top-down, splitting each full node as soon as the search reaches it. Which node contains @{k} afterward?
        figures:
          - alt: The root holds 30 and 60. Its three leaves hold 10 and 20; then @{a}, @{b} and @{c}; then 70.
            graph: |
              graph {
                node [shape=box]; ordering=out; ranksep=0.35
                "30, 60" -- "10, 20"; "30, 60" -- "@{a}, @{b}, @{c}"; "30, 60" -- 70
              }
        choice:
          right: '`[@{k}, @{c}]`'
          wrong:
            - text: '`[@{a}, @{b}, @{k}, @{c}]`'
              why: The 4 in the tree's name counts children. A node can hold at most three keys.
            - text: '`[30, @{k}, 60]`'
              why: That sends the new key up. The split happens before it arrives, so the old middle key, @{b}, goes up.
            - text: '`[@{b}, @{k}, @{c}]`'
              why: That leaves a copy of @{b} in the leaf. The middle key moves out to the parent.
        run:
          python: |
            from bisect import bisect, insort
            root, leaves = [30, 60], [[10, 20], [@{a}, @{b}, @{c}], [70]]
            j = bisect(root, @{k})
            if len(leaves[j]) == 3:
                root.insert(j, leaves[j][1])
                leaves[j:j + 1] = [leaves[j][:1], leaves[j][2:]]
            leaf = leaves[bisect(root, @{k})]
            insort(leaf, @{k})
            print(leaf)
        steps:
          - title: Choose the child whose range holds the key
            text: |
              The root has room, so it is not split. @{k} lies between 30 and 60, which leads to the middle leaf.
          - title: Make room before adding the key
            text: |
              That leaf is full. Its middle key moves up, making the root `[30, @{b}, 60]` and leaving the leaves `[@{a}]` and `[@{c}]`.
          - title: Continue into the correct half
            text: |
              @{k} is greater than @{b}, so it joins the right half, which becomes `[@{k}, @{c}]`.
        takeaway: A top-down split promotes the full node's own middle key, and the new key always ends in a leaf.
      - id: name-the-splay-steps
        title: The steps of one splay
        skill: 6
        prompt: |
          The key 40 is splayed bottom-up to the root of this tree. Which steps are made, in order?
        figures:
          - alt: A single path. The root 10 has right child 80, which has left child 20, which has right child 60, which has left child 50, which has left child 40.
            graph: |
              graph {
                tree=binary
                10 -- 80 [side=right]; 80 -- 20; 20 -- 60 [side=right]; 60 -- 50; 50 -- 40
                40 [color=orange, style=filled]
              }
        choice:
          right: Zig-zig, zig-zag, zig
          wrong:
            - text: Zig-zag, zig-zag, zig
              why: That pairs the links from the root downward. Splaying starts with the two links just above 40.
            - text: Zig, zig-zag, zig-zag
              why: That uses up the odd link at the bottom. A lone zig is made only when the parent is the root.
            - text: Zig-zig, zig-zig, zig
              why: That keeps 40 as a left child. It takes the place of 60, which makes it the right child of 20.
        run:
          python: |
            path, steps = [10, 80, 20, 60, 50], []
            while path:
                p = path.pop()
                steps.append("zig" if not path else "zig-zig" if (40 < p) == (p < path.pop()) else "zig-zag")
            print(", ".join(steps).capitalize())
        steps:
          - title: Compare the two links just above the key
            text: |
              40 is the left child of 50, which is the left child of 60. Two links on the same side make a zig-zig, which puts 40 where 60 was.
          - title: Compare the next two links
            text: |
              Now 40 is the right child of 20, which is the left child of 80. Opposite sides make a zig-zag, which puts 40 where 80 was.
          - title: Deal with the link that is left over
            text: |
              The parent of 40 is now the root, 10. With no grandparent, a single zig finishes the splay.
        takeaway: Pair the links from the accessed key upward, and any odd link is left for a zig at the top.
      - id: parents-after-a-splay
        title: New parents after a splay
        skill: 6
        kind: chain
        prompt: |
          The key 30 is splayed bottom-up to the root of this tree. Match each key to its parent afterward.
        figures:
          - alt: The root 70 has children 50 and 80. The 50 has children 20 and 60. The 20 has children 10 and 30, and 30 has children 25 and 40.
            graph: |
              graph {
                tree=binary
                70 -- 50; 70 -- 80; 50 -- 20; 50 -- 60; 20 -- 10; 20 -- 30; 30 -- 25; 30 -- 40
                30 [color=orange, style=filled]
              }
        match:
          - left: The parent of 25
            right: '20'
            why: It lies between 20 and 30, so it passes to 20 when 30 is lifted over that node.
          - left: The parent of 40
            right: '50'
            why: It lies between 30 and 50, so it passes to 50 in the second half of the zig-zag.
          - left: The parent of 50
            right: '70'
            why: The zig-zag puts it under 30, but the zig passes it back to 70.
          - left: The parent of 20
            right: '30'
            why: It becomes the left child of 30 in the zig-zag, and the zig leaves that side alone.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]])]
            def lift(t, s):
                c = t[s]
                t[s], c[3 - s] = c[3 - s], t
                return c
            t = build([70, 50, 80, 20, 60, 10, 30, 25, 40])
            t[1][1] = lift(t[1][1], 2)
            t[1] = lift(t[1], 1)
            t = lift(t, 1)
            assert t[0] == 30
            for k in [25, 40, 50, 20]:
                p = t
                while (c := p[1 if k < p[0] else 2])[0] != k: p = c
                print(p[0])
        steps:
          - title: Classify the steps from the path
            text: |
              30 is a right child and its parent 20 is a left child, so the splay begins with a zig-zag. One link then remains, which takes a zig.
          - title: Lift the key over its parent and grandparent
            text: |
              30 takes the place of 50, with children 20 and 50. To keep the keys sorted, 25 becomes the right child of 20, and 40 becomes the left child of 50.
          - title: Lift it over the root
            text: |
              70 becomes the right child of 30. The subtree at 50 lies between those two keys, so it becomes the left subtree of 70.
            figures:
              - alt: The root 30 has children 20 and 70. The 20 has children 10 and 25. The 70 has children 50 and 80, and 50 has children 40 and 60.
                graph: |
                  graph {
                    tree=binary
                    30 -- 20; 30 -- 70; 20 -- 10; 20 -- 25; 70 -- 50; 70 -- 80; 50 -- 40; 50 -- 60
                    30 [color=orange, style=filled]
                  }
        takeaway: After each rotation, sorted order leaves only one place for the subtree that was displaced.
      - id: nodes-after-sorted-keys
        title: Sorted keys in a 2-3-4 tree
        skill: 5
        kind: chain
        variants:
          - {n: 9, at: '4, 6 and 8', leaves: 4, mid: 2, more: 'That is the last insertion'}
          - {n: 11, at: '4, 6, 8 and 10', leaves: 5, mid: 2, more: 'The right child later receives the 8, but it does not fill'}
          - {n: 13, at: '4, 6, 8, 10 and 12', leaves: 6, mid: 3, more: 'The right child fills with 6, 8 and 10, so inserting 13 splits it too'}
        prompt: |
          The keys 1 to @{n} are inserted in increasing order into an empty 2-3-4 tree. Insertion is top-down: **every** node with three keys that the search reaches is split before the search goes on. How many nodes does the final tree have?
        number:
          answer: leaves + mid + 1
          slips:
            - value: leaves + 1
              why: That splits only leaves and keeps them all under one root. The root fills too, and inserting 9 splits it.
            - value: leaves
              why: That counts only the leaves, and leaves out the nodes that hold the promoted keys.
        run:
          python: |
            def split(p):
                keys, kids = p[1].pop()
                p[0].append(keys[1])
                p[1].extend([(keys[:1], kids[:2]), (keys[2:], kids[2:])])
            root = ([], [])
            for k in range(1, @{n} + 1):
                if len(root[0]) == 3: root = ([], [root])
                t = root
                while t[1]:
                    if len(t[1][-1][0]) == 3: split(t)
                    t = t[1][-1]
                t[0].append(k)
            def size(t): return 1 + sum(map(size, t[1]))
            assert len(root[1]) == @{mid}
            print(size(root))
        steps:
          - title: Find how often the rightmost leaf splits
            text: |
              Every key goes to the rightmost leaf. A split and an insertion leave two keys there, so it splits again two insertions later. That happens for the keys @{at}, giving @{leaves} leaves.
          - title: Follow the keys that move up
            text: |
              The first three splits fill the root with 2, 4 and 6. Inserting 9 meets that full root and splits it into `[4]` over `[2]` and `[6]`, although the leaf has room. @{more}.
          - title: Add up the levels
            text: |
              There is one root, with @{mid} children and @{leaves} leaves below them.
              $$1 + @{mid} + @{leaves} = @{1 + mid + leaves}$$
        takeaway: A 2-3-4 tree gains height only by splitting its root, so even sorted keys leave all its leaves level.
      - id: splaying-a-chain
        title: Splaying the bottom of a chain
        skill: 6
        kind: chain
        variants:
          - {n: 7}
          - {n: 11}
          - {n: 15}
        let:
          z: (n - 1) / 2
        prompt: |
          A splay tree holds the keys 1 to @{n} in a single path, with @{n} at the root and each other key as the left child of the next larger one. The key 1 is splayed bottom-up to the root. What is the height of the resulting tree, counted in edges?
        number:
          answer: z + 1
          slips:
            - value: n - 1
              why: That lifts 1 over one node at a time, which leaves another chain. A zig-zig lifts the parent before the key.
            - value: z
              why: That measures only the path from the root through the even keys. The 3 hangs one level below the 2.
        run:
          python: |
            def lift(t):
                c = t[1]
                t[1], c[2] = c[2], t
                return c
            def splay(t):
                if t[0] == 1: return t
                t[1][1] = splay(t[1][1])
                return lift(lift(t))
            def h(t): return 1 + max(h(t[1]), h(t[2])) if t else -1
            t = None
            for k in range(1, @{n} + 1): t = [k, t, None]
            print(h(splay(t)))
        steps:
          - title: Carry out the lowest step
            text: |
              All @{n - 1} links go left, so there are @{z} zig-zigs. The first turns the bottom three nodes into a path to the right: 1, 2, 3.
          - title: See what each later step adds
            text: |
              The next lifts 4 over 5, and then 1 over 4. So 4 has 5 on its right and takes the earlier nodes on its left. Two nodes have joined, but only one level.
            figures:
              - alt: After two zig-zigs, 1 has right child 4. The 4 has left child 2 and right child 5, and 2 has right child 3.
                graph: |
                  graph {
                    tree=binary
                    1 -- 4 [side=right]; 4 -- 2; 4 -- 5; 2 -- 3 [side=right]
                  }
          - title: Measure the longest path at the end
            text: |
              It runs from 1 through the @{z} even keys, from @{n - 1} down to 2, and ends at 3. That is $@{z} + 1 = @{z + 1}$ edges, down from @{n - 1}.
        takeaway: Zig-zig steps roughly halve the depth of a long path, so a costly access makes later ones cheaper.
