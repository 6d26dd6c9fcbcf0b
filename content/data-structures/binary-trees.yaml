skills:
  - Work out depths, heights and node counts in a binary tree
  - List nodes in preorder, inorder, postorder and level order
  - Rebuild a binary tree from its preorder and inorder
  - Trace searches and insertions in a binary search tree
  - Delete a key from a search tree using its inorder successor
  - Predict how insertion order shapes a search tree
lessons:
  - id: shapes-and-traversals
    title: Shapes and Traversals
    cards:
      - title: The parts of a binary tree
        text: |
          Each node of a **binary tree** may have a left child and a right child. The **root** has no parent, and a **leaf** has no children. Every node but the root hangs from one edge, so $n$ nodes have $n - 1$ edges.

          A node's **depth** counts the edges up to the root. Its **height** counts the edges on the longest path down to a leaf. The tree's height is the root's.

          Here Q has depth 1 and height 1, and the tree has height 2. Depth $d$ has room for $2^d$ nodes.
        figures:
          - alt: The root P has left child Q and right child R. Q has left child S and right child T.
            graph: |
              graph {
                tree=binary
                P -- Q; P -- R; Q -- S; Q -- T
              }
      - title: Four ways to visit every node
        text: |
          Three traversals finish the whole left subtree before the right one. **Preorder** lists each node before its subtrees, **inorder** between them, and **postorder** after them. They use recursion or a stack. **Level order** uses a queue to read each depth from left to right.

          | Traversal | For this tree |
          |---|---|
          | Preorder | P, Q, S, T, R |
          | Inorder | S, Q, T, P, R |
          | Postorder | S, T, Q, R, P |
          | Level order | P, Q, R, S, T |
        figures:
          - alt: The root P has left child Q and right child R. Q has left child S and right child T.
            graph: |
              graph {
                tree=binary
                P -- Q; P -- R; Q -- S; Q -- T
              }
    problems:
      - id: four-measures
        title: Four measures of one tree
        skill: 1
        prompt: |
          Depth and height are counted in edges. Match each quantity to its value for this tree.
        figures:
          - alt: The root A has left child B and right child C. B has left child D and right child E. E has only a left child G, which has only a right child H. C has only a right child F.
            graph: |
              graph {
                tree=binary
                A -- B; A -- C; B -- D; B -- E; E -- G; G -- H [side=right]; C -- F [side=right]
              }
        match:
          - left: The depth of E
            right: '2'
            why: The path up from E passes B and ends at A.
          - left: The height of G
            right: '1'
            why: Height looks down, and only H lies below G.
          - left: The height of the tree
            right: '4'
            why: The longest path runs from A to H, with five nodes but four edges.
          - left: The number of leaves
            right: '3'
            why: D, F and H have no children, although they are not all on the bottom level.
        run:
          python: |
            kids = dict(A="BC", B="DE", C="F", D="", E="G", F="", G="H", H="")
            def height(v): return max((1 + height(c) for c in kids[v]), default=0)
            def depth(v): return sum(1 + depth(p) for p in kids if v in kids[p])
            print(depth("E"), height("G"), height("A"), list(kids.values()).count(""), sep="\n")
        steps:
          - title: Count upward for a depth
            text: |
              From E, one edge leads to B and another to the root, so its depth is 2.
          - title: Count downward for a height
            text: |
              G is one edge above the leaf H, so its height is 1. From the root, the longest way down is A, B, E, G, H, which has 4 edges.
          - title: Look for nodes with no children
            text: |
              D, F and H are the 3 leaves. C, E and G each lack one child, but a leaf must lack both.
        takeaway: Depth is measured up to the root, and height is measured down to the farthest leaf.
      - id: freeing-in-postorder
        title: The order of a postorder traversal
        skill: 2
        prompt: |
          A program frees the nodes of this tree in **postorder**. Put them in the order in which they are freed.
        figures:
          - alt: The root M has left child K and right child T. K has only a right child R. T has left child B and right child F.
            graph: |
              graph {
                tree=binary
                M -- K; M -- T; K -- R [side=right]; T -- B; T -- F
              }
        order:
          - text: R
            why: K has no left subtree, so the traversal goes into its right one before listing anything.
          - text: K
            why: Its only subtree is finished, and the root's right side has not been started.
          - text: B
            why: The right subtree of M begins with the left child of T.
          - text: F
            why: The right child of T follows its left child.
          - text: T
            why: It must wait for both of its children.
          - text: M
            why: The root must wait for every other node.
        run:
          python: |
            kids = dict(M="KT", K="R", T="BF")
            def visit(v):
                for c in kids.get(v, ""): visit(c)
                print(v)
            visit("M")
        steps:
          - title: Apply the rule at the root
            text: |
              Postorder lists all of the subtree at K, then all of the subtree at T, and then M itself.
          - title: Apply it inside the left subtree
            text: |
              K has an empty left side and R on its right. A node follows both of its sides, so this part is R, K.
          - title: Apply it inside the right subtree
            text: |
              This part is B, F, T, so the whole order is R, K, B, F, T, M. No node is freed while its pointers are still needed.
        takeaway: Postorder reaches a node only after everything below it, which suits freeing or totaling subtrees.
      - id: least-possible-height
        title: The shortest tree of a given size
        skill: 1
        variants:
          - {n: 100}
          - {n: 32}
          - {n: 1000}
        let:
          h: floor(log2(n))
        prompt: |
          What is the least possible height of a binary tree with @{n} nodes? Height is counted in edges, so a single node has height 0.
        number:
          answer: h
          slips:
            - value: h + 1
              why: That is the number of levels. A path through them has one edge fewer.
            - value: h - 1
              why: That counts only the full levels. They hold @{2^h - 1} nodes, so another level is needed.
            - value: n - 1
              why: That is the greatest possible height, with the nodes in a single chain.
        verify: sumOf("2^x", 0, answer) >= n and sumOf("2^x", 0, answer - 1) < n
        steps:
          - title: Find the most nodes that a given height allows
            text: |
              Each level can hold twice as many as the one above. Depths 0 to $h$ hold at most
              $$1 + 2 + \cdots + 2^h = 2^{h+1} - 1$$
          - title: Find the last height that is too small
            text: |
              A height of @{h - 1} has room for only $2^@{h} - 1 = @{2^h - 1}$ nodes.
          - title: Check that one more level is enough
            text: |
              A height of @{h} has room for $2^@{h + 1} - 1 = @{2^(h + 1) - 1}$, so all @{n} nodes fit.
        takeaway: Each extra level about doubles a tree's room, so the least height grows only as the logarithm of the size.
      - id: traversal-with-a-stack
        title: A traversal without recursion
        skill: 2
        kind: chain
        prompt: |
          The variable `root` points to A, and a missing child is `None`. In what order does this code print the values?

          ```python
          stack = [root]
          while stack:
              t = stack.pop()
              if t is not None:
                  print(t.val)
                  stack.append(t.left)
                  stack.append(t.right)
          ```
        figures:
          - alt: The root A has left child B and right child C. B has left child D and right child E. C has only a left child F.
            graph: |
              graph {
                tree=binary
                A -- B; A -- C; B -- D; B -- E; C -- F
              }
        choice:
          right: A, C, F, B, E, D
          wrong:
            - text: A, B, D, E, C, F
              why: That visits the left child sooner because it is pushed sooner. The right child is pushed on top of it.
            - text: A, B, C, D, E, F
              why: That takes out the oldest node each time, as a queue would. `pop` takes the newest.
            - text: A, C, B, F, E, D
              why: That finishes each level before going deeper. The children of C are pushed above B, so they leave before it.
        run:
          python: |
            class N:
                def __init__(s, val, left=None, right=None): s.val, s.left, s.right = val, left, right
            root = N("A", N("B", N("D"), N("E")), N("C", N("F")))
            import builtins
            out = []
            print = out.append
            prompt
            builtins.print(*out, sep=", ")
        steps:
          - title: Decide which child leaves the stack sooner
            text: |
              After printing A, the code pushes B and then C. C is on top, so the right side is explored while B waits.
          - title: Trace the stack after each print
            text: |
              The top is at the right. Any `None` is left out, since popping it does nothing.

              | Printed | Stack |
              |---|---|
              | A | B, C |
              | C | B, F |
              | F | B |
              | B | D, E |
          - title: Empty the stack and name the pattern
            text: |
              E and then D follow. Each node comes before its right subtree, and that comes before its left one, so this is preorder in mirror image.
        takeaway: To visit the left subtree first with a stack, push the right child first.
      - id: leaves-from-counts
        title: Counting leaves without seeing the tree
        skill: 1
        kind: chain
        variants:
          - {n: 40, s: 9}
          - {n: 75, s: 20}
          - {n: 100, s: 33}
        let:
          t: (n - 1 - s) / 2
        prompt: |
          A binary tree has @{n} nodes, and exactly @{s} of them have just one child. How many leaves does it have?
        number:
          answer: n - s - t
          slips:
            - value: t
              why: That is the number of nodes with two children. The leaves are what remains after removing those too.
            - value: n - s
              why: That counts every other node as a leaf, but some of them have two children.
        run:
          python: |
            kids = [1] * @{s} + [0]
            while len(kids) < @{n}:
                kids[kids.index(0)] = 2
                kids += [0, 0]
            assert len(kids) == @{n}
            print(kids.count(0))
        steps:
          - title: Count the edges from their lower ends
            text: |
              Every node except the root has exactly one edge to a parent, so there are @{n - 1} edges.
          - title: Count them again from their upper ends
            text: |
              Let $t$ nodes have two children. They supply $2t$ edges, and the one-child nodes supply @{s}, so $2t + @{s} = @{n - 1}$.
              $$t = \frac{@{n - 1} - @{s}}{2} = @{t}$$
          - title: Take away the nodes that have children
            text: |
              All the others are leaves.
              $$@{n} - @{s} - @{t} = @{n - s - t}$$
        takeaway: A nonempty binary tree always has one more leaf than it has nodes with two children.
  - id: searching-and-rebuilding
    title: Searching and Rebuilding
    cards:
      - title: Smaller to the left, larger to the right
        text: |
          In a **binary search tree**, each key is greater than **every** key in its left subtree and less than every key in its right subtree. So an inorder traversal is sorted.

          A search starts at the root and goes left or right after each comparison. An insertion follows the same path and adds a leaf where the path runs out.

          Each turn narrows a range. To insert 7 here, we go left at 9, right at 4 and right at 6. That place suits any key between 6 and 9.
        figures:
          - alt: The root 9 has left child 4 and right child 12. The 4 has left child 2 and right child 6. The new key 7 is the right child of 6.
            graph: |
              graph {
                tree=binary
                9 -- 4; 9 -- 12; 4 -- 2; 4 -- 6; 6 -- 7 [side=right]
                7 [color=orange, style=filled]
              }
      - title: Two traversals fix a tree
        text: |
          Any binary tree with distinct labels can be rebuilt from its preorder and inorder.

          The first label in preorder is the **root**. In inorder, the labels before it form the left subtree, and those after it form the right. Repeat within each group.

          Take the preorder X, Y, Z, W and the inorder Y, Z, X, W. The root is X, with Y and Z on its left and W on its right. Y precedes Z in preorder, so Y is the left child. Z follows Y in inorder, so it is the right child of Y.
    problems:
      - id: where-a-key-attaches
        title: Where a new key is attached
        skill: 4
        variants:
          - {k: 41, key: right35, path: 'left at 44, right at 21 and right at 35', lo: 35, hi: 44, side: right, parent: 35}
          - {k: 47, key: left52, path: 'right at 44, left at 67 and left at 52', lo: 44, hi: 52, side: left, parent: 52}
          - {k: 34, key: right28, path: 'left at 44, right at 21, left at 35 and right at 28', lo: 28, hi: 35, side: right, parent: 28}
        prompt: |
          The key @{k} is inserted into this binary search tree, with no rebalancing. Where does it go?
        figures:
          - alt: The root 44 has children 21 and 67. The 21 has children 9 and 35, and 35 has only a left child 28. The 67 has children 52 and 80, and 52 has only a right child 58.
            graph: |
              graph {
                tree=binary
                44 -- 21; 44 -- 67; 21 -- 9; 21 -- 35; 35 -- 28; 67 -- 52; 67 -- 80; 52 -- 58 [side=right]
              }
        choice:
          pick: key
          options:
            - id: right35
              text: As the right child of 35
              why: That place is left of 44 and right of 35, so it takes only keys between those two.
            - id: left52
              text: As the left child of 52
              why: Being less than 52 is not enough. That place is in the root's right subtree, so it needs a key above 44.
            - id: right28
              text: As the right child of 28
              why: Being greater than 28 is not enough. That place is in the left subtree of 35, so it needs a key below 35.
            - id: left58
              text: As the left child of 58
              why: Being less than 58 is not enough. That place is in the right subtree of 52, so it needs a key above 52.
        run:
          python: |
            link = dict(left44=21, right44=67, left21=9, right21=35, left35=28, left67=52, right67=80, right52=58)
            t = 44
            while t:
                place = ("left" if @{k} < t else "right") + str(t)
                t = link.get(place)
            print(place)
        steps:
          - title: Search for the key from the root
            text: |
              Go left at a larger key and right at a smaller one. For @{k}, that means @{path}.
          - title: Attach it where the search runs out
            text: |
              The node @{parent} has no @{side} child, so @{k} becomes that child. No existing node moves.
          - title: Check its neighbors in sorted order
            text: |
              An inorder traversal now lists @{lo}, @{k}, @{hi} in a row, so the keys are still sorted.
        takeaway: A new key goes exactly where a search for it would fail.
      - id: right-child-from-traversals
        title: One link from two traversals
        skill: 3
        variants:
          - {r: R, t: T, b: B, w: W, c: C, n: N, h: H}
          - {r: K, t: D, b: S, w: F, c: P, n: A, h: M}
        prompt: |
          A binary tree, which is not a search tree, has these traversals.

          Preorder: @{r}, @{t}, @{b}, @{w}, @{c}, @{n}, @{h}

          Inorder: @{t}, @{b}, @{r}, @{c}, @{n}, @{w}, @{h}

          Which node is the right child of the root?
        choice:
          right: Node @{w}
          wrong:
            - text: Node @{c}
              why: The label after the root in inorder is the leftmost node of the right subtree, which need not be its top.
            - text: Node @{b}
              why: That reads the preorder as root, left child, right child. The whole left subtree comes before the right child.
            - text: Node @{h}
              why: The last label in inorder is the rightmost node of the tree, which can lie further down.
        run:
          python: |
            def build(pre, ino):
                if not pre: return None
                k = ino.index(pre[0])
                return pre[0], build(pre[1:k + 1], ino[:k]), build(pre[k + 1:], ino[k + 1:])
            print("Node", build("@{r}@{t}@{b}@{w}@{c}@{n}@{h}", "@{t}@{b}@{r}@{c}@{n}@{w}@{h}")[2][0])
        steps:
          - title: Identify the root
            text: |
              Preorder lists a node before everything under it, so the root is @{r}.
          - title: Split the inorder at the root
            text: |
              The labels @{t} and @{b} come before @{r}, so they form its left subtree. The right subtree holds @{c}, @{n}, @{w} and @{h}.
          - title: Find the top of the right subtree
            text: |
              In preorder, skip the root and the two nodes on its left. The next label, @{w}, heads the right subtree.
        takeaway: Inorder tells you which nodes are in a subtree, and preorder tells you which of them is on top.
      - id: postorder-from-two-others
        title: A third traversal from two
        skill: 3
        kind: chain
        variants:
          - {a: A, b: B, c: C, d: D, g: E, f: F}
          - {a: W, b: Z, c: Y, d: U, g: V, f: X}
        prompt: |
          A binary tree has these traversals.

          Preorder: @{d}, @{a}, @{f}, @{b}, @{g}, @{c}

          Inorder: @{a}, @{b}, @{f}, @{d}, @{c}, @{g}

          What is its postorder?
        choice:
          right: '@{b}, @{f}, @{a}, @{c}, @{g}, @{d}'
          wrong:
            - text: '@{c}, @{g}, @{b}, @{f}, @{a}, @{d}'
              why: That is the preorder backward, which puts the right subtree before the left one.
            - text: '@{a}, @{b}, @{f}, @{c}, @{g}, @{d}'
              why: That moves only the root to the end of the inorder. Inside each subtree, the top node must go last too.
            - text: '@{b}, @{f}, @{c}, @{a}, @{g}, @{d}'
              why: That lists the levels from the bottom up. Postorder finishes the left subtree, including @{a}, before starting the right.
        run:
          python: |
            def post(pre, ino):
                if not pre: return ""
                k = ino.index(pre[0])
                return post(pre[1:k + 1], ino[:k]) + post(pre[k + 1:], ino[k + 1:]) + pre[0]
            print(*post("@{d}@{a}@{f}@{b}@{g}@{c}", "@{a}@{b}@{f}@{d}@{c}@{g}"), sep=", ")
        steps:
          - title: Use the root to divide the other nodes
            text: |
              The preorder begins with the root, @{d}. The inorder puts @{a}, @{b} and @{f} on its left, and @{c} and @{g} on its right.
          - title: Repeat within the left group
            text: |
              @{a} comes earliest in preorder, so it is on top. The other two follow it in inorder, so both are on its right. Of those, @{f} is on top, with @{b} on its left.
          - title: Repeat within the right group
            text: |
              @{g} precedes @{c} in preorder and follows it in inorder, so @{c} is its left child.
            figures:
              - alt: The root @{d} has left child @{a} and right child @{g}. @{a} has only a right child @{f}, which has only a left child @{b}. @{g} has only a left child @{c}.
                graph: |
                  graph {
                    tree=binary
                    @{d} -- @{a}; @{d} -- @{g}; @{a} -- @{f} [side=right]; @{f} -- @{b}; @{g} -- @{c}
                  }
          - title: List each node after its subtrees
            text: |
              The left side gives @{b}, @{f}, @{a}. The right side gives @{c}, @{g}, and the root @{d} comes last.
        takeaway: To get one traversal from two others, rebuild the tree and then walk it.
      - id: keys-for-a-hidden-node
        title: The keys that fit a hidden node
        skill: 4
        kind: chain
        variants:
          - {z: 8, a: 20, d: 38, c: 47, b: 60, y: 75}
          - {z: 12, a: 31, d: 42, c: 55, b: 70, y: 84}
          - {z: 5, a: 14, d: 40, c: 52, b: 66, y: 90}
        prompt: |
          This binary search tree has distinct integer keys, one of which is hidden. How many different integers could the hidden key be?
        figures:
          - alt: The root @{a} has left child @{z} and right child @{b}. The @{b} has the hidden node as its left child and @{y} as its right child. The hidden node has only a right child @{c}, which has only a left child @{d}.
            graph: |
              graph {
                tree=binary
                @{a} -- @{z}; @{a} -- @{b}; @{b} -- x; @{b} -- @{y}; x -- @{c} [side=right]; @{c} -- @{d}
                x [label="?", color=orange, style=filled]
              }
        number:
          answer: d - a - 1
          slips:
            - value: c - a - 1
              why: That compares the key with its child @{c} but not with @{d}, which is in its right subtree too.
            - value: b - a - 1
              why: That uses only the limits from above. The keys below the hidden node restrict it as well.
            - value: d - a + 1
              why: That includes @{a} and @{d} themselves, but the keys are distinct.
        run:
          python: |
            def inorder(t): return inorder(t[1]) + [t[0]] + inorder(t[2]) if t else []
            def leaf(k): return k, None, None
            count = 0
            for x in range(-100, 200):
                keys = inorder((@{a}, leaf(@{z}), (@{b}, (x, None, (@{c}, leaf(@{d}), None)), leaf(@{y}))))
                count += keys == sorted(set(keys))
            print(count)
        steps:
          - title: Collect the limits set by its ancestors
            text: |
              The node is in the right subtree of @{a} and the left subtree of @{b}. So its key lies between those two.
          - title: Collect the limit set by its descendants
            text: |
              It must be less than everything in its right subtree. The least key there is not its child @{c} but its grandchild @{d}.
          - title: Count the integers inside the tightest limits
            text: |
              They run from @{a + 1} to @{d - 1}.
              $$@{d} - @{a} - 1 = @{d - a - 1}$$
        takeaway: A key is limited by its two neighbors in inorder, which need not be its parent or its children.
      - id: impossible-search-path
        title: A search path that cannot happen
        skill: 4
        kind: chain
        prompt: |
          Each list claims to show, in order, the keys examined during a search for 55 in some binary search tree. Which one is **impossible**?
        choice:
          right: 90, 20, 70, 30, 75, 55
          wrong:
            - text: 10, 95, 30, 80, 50, 55
              why: Swinging from side to side is allowed. Each key here lies inside the range left by the ones before.
            - text: 99, 85, 72, 64, 58, 55
              why: A search tree need not be balanced. This path simply goes left five times.
            - text: 40, 45, 88, 47, 60, 55
              why: A search need not get closer at every step. After two right turns there is no upper limit, so 88 is allowed.
        run:
          python: |
            def add(t, k):
                if not t: return [k, None, None]
                s = 1 if k < t[0] else 2
                t[s] = add(t[s], k)
                return t
            def path(t): return [t[0]] + path(t[1 if 55 < t[0] else 2]) if t else []
            for keys in [[90, 20, 70, 30, 75, 55], [10, 95, 30, 80, 50, 55], [99, 85, 72, 64, 58, 55], [40, 45, 88, 47, 60, 55]]:
                t = None
                for k in keys: t = add(t, k)
                if path(t) != keys: print(*keys, sep=", ")
        steps:
          - title: Say what one turn promises about all later keys
            text: |
              After going left at a key, the search stays in its left subtree, so every later key is smaller. After going right, every later key is larger.
          - title: Turn that into a quick test
            text: |
              The keys above 55 cause left turns, so they must keep falling. The keys below 55 cause right turns, so they must keep rising.
          - title: Apply the test to each list
            text: |
              Only 90, 20, 70, 30, 75, 55 fails. Its larger keys are 90, 70, 75, which would put 75 in the left subtree of 70.
        takeaway: Along a search path, the range of possible keys only ever narrows.
  - id: deleting-and-insertion-order
    title: Deletion and Insertion Order
    cards:
      - title: Three cases for a deletion
        text: |
          A **leaf** is simply removed. A node with **one child** is replaced by that child, along with the child's subtrees.

          A node with **two children** takes the key of its **inorder successor**, the least key in its right subtree. To find it, go right once and then left as far as possible. The successor has no left child, so its old node is removed by one of the easy cases.

          To delete 5 here, copy 6 into the root and remove the leaf 6.
        figures:
          - alt: The root 5 has left child 2 and right child 8. The 8 has left child 6, which is highlighted, and right child 9.
            graph: |
              graph {
                tree=binary
                5 -- 2; 5 -- 8; 8 -- 6; 8 -- 9
                6 [color=orange, style=filled]
              }
      - title: The order of arrival sets the shape
        text: |
          In a plain search tree, the first key inserted stays at the root. The first smaller key becomes its left child, the first larger key becomes its right child, and so on down. Keys that go to opposite sides of a node never affect each other, so a left sequence of $a$ keys and a right sequence of $b$ keys can be interleaved in $\binom{a+b}{b}$ ways.

          Inserting 2, 1, 3 or 2, 3, 1 gives the same tree, of height 1. Inserting 1, 2, 3 gives a chain of height 2. A search may have to go down the whole height, so a long chain is as slow as a linked list.
    problems:
      - id: height-after-insertions
        title: The height after seven insertions
        skill: 6
        variants:
          - {K: [40, 20, 60, 30, 25, 70, 28], h: 4, path: '40, 20, 30, 25, 28', edges: '40 -- 20; 40 -- 60; 20 -- 30 [side=right]; 30 -- 25; 25 -- 28 [side=right]; 60 -- 70 [side=right]'}
          - {K: [15, 80, 25, 70, 10, 35, 50], h: 5, path: '15, 80, 25, 70, 35, 50', edges: '15 -- 10; 15 -- 80; 80 -- 25; 25 -- 70 [side=right]; 70 -- 35; 35 -- 50 [side=right]'}
          - {K: [50, 30, 80, 90, 10, 60, 70], h: 3, path: '50, 80, 60, 70', edges: '50 -- 30; 50 -- 80; 30 -- 10; 80 -- 60; 80 -- 90; 60 -- 70 [side=right]'}
        prompt: |
          The keys @{K} are inserted in that order into an empty binary search tree, with no rebalancing. What is the height of the tree, counted in edges?
        number:
          answer: h
          slips:
            - value: h + 1
              why: That counts the nodes on the longest path, not the edges between them.
            - value: '2'
              why: That is the best height for seven keys, but this tree never rearranges itself to reach it.
        run:
          python: |
            def height(keys):
                if not keys: return -1
                return 1 + max(height([k for k in keys if k < keys[0]]), height([k for k in keys if k > keys[0]]))
            print(height(@{K}))
        steps:
          - title: Let the earliest key divide the others
            text: |
              The root is @{K[1]}. It sends @{filter(K, f(x) = x < K[1])} to the left and @{filter(K, f(x) = x > K[1])} to the right.
          - title: Build each side in order of arrival
            text: |
              Each key walks down past the earlier ones and becomes a leaf.
            figures:
              - alt: The finished search tree has root @{K[1]}, and its longest path runs through @{path}.
                graph: |
                  graph {
                    tree=binary
                    @{edges}
                  }
          - title: Measure the longest path
            text: |
              The path @{path} has @{h + 1} nodes, so the height is @{h}.
        takeaway: Keys need not arrive sorted to make a tall tree, since a zigzag path is just as long as a straight one.
      - id: delete-the-root
        title: Deleting a root with two children
        skill: 5
        variants:
          - {K: [10, 20, 30, 40, 55, 60, 70, 80]}
          - {K: [7, 16, 24, 33, 41, 48, 62, 95]}
        prompt: |
          The key @{K[4]} is deleted from this binary search tree, using its inorder successor. Afterward, which key is at the root, and which key is the parent of @{K[6]}?
        figures:
          - alt: The root @{K[4]} has children @{K[2]} and @{K[7]}. The @{K[2]} has children @{K[1]} and @{K[3]}. The @{K[7]} has children @{K[5]} and @{K[8]}, and @{K[5]} has only a right child @{K[6]}.
            graph: |
              graph {
                tree=binary
                @{K[4]} -- @{K[2]}; @{K[4]} -- @{K[7]}; @{K[2]} -- @{K[1]}; @{K[2]} -- @{K[3]}
                @{K[7]} -- @{K[5]}; @{K[7]} -- @{K[8]}; @{K[5]} -- @{K[6]} [side=right]
              }
        choice:
          right: Root @{K[5]}, parent @{K[7]}
          wrong:
            - text: Root @{K[5]}, parent @{K[5]}
              why: That carries the successor's child up with it. Only the key moves, and the child fills the place that it left.
            - text: Root @{K[7]}, parent @{K[5]}
              why: That promotes the right child. The successor is the least key on the right, which is further down.
            - text: Root @{K[3]}, parent @{K[5]}
              why: That uses the predecessor, the greatest key on the left, in place of the successor.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]])]
            t = build(@{K[[4, 2, 7, 1, 3, 5, 8, 6]]})
            def pop_least(p, s):
                if p[s][1]: return pop_least(p[s], 1)
                key, p[s] = p[s][0], p[s][2]
                return key
            t[0] = pop_least(t, 2)
            p = t
            while (c := p[1 if @{K[6]} < p[0] else 2])[0] != @{K[6]}: p = c
            print(f"Root {t[0]}, parent {p[0]}")
        steps:
          - title: Find the next key in sorted order
            text: |
              Go right to @{K[7]} and then left to @{K[5]}. It has no left child, so it is the least key above @{K[4]}.
          - title: Copy that key into the root
            text: |
              @{K[5]} is greater than everything on the left and less than everything else on the right, so it can separate the two sides.
          - title: Remove the node that it came from
            text: |
              That node has one child, which takes its place. So @{K[6]} becomes the left child of @{K[7]}.
            figures:
              - alt: The root is now @{K[5]}, with children @{K[2]} and @{K[7]}. The @{K[2]} has children @{K[1]} and @{K[3]}, and @{K[7]} has children @{K[6]} and @{K[8]}.
                graph: |
                  graph {
                    tree=binary
                    @{K[5]} -- @{K[2]}; @{K[5]} -- @{K[7]}; @{K[2]} -- @{K[1]}; @{K[2]} -- @{K[3]}
                    @{K[7]} -- @{K[6]}; @{K[7]} -- @{K[8]}
                  }
        takeaway: When a successor moves up, its right subtree takes over its old position.
      - id: order-for-a-short-tree
        title: The best of four insertion orders
        skill: 6
        prompt: |
          The keys 1 to 7 are inserted into an empty binary search tree, with no rebalancing. Which of these orders gives the tree of least height?
        choice:
          right: 4, 6, 7, 2, 5, 1, 3
          wrong:
            - text: 4, 3, 5, 2, 6, 1, 7
              why: That gives the root equal sides, but each side arrives in sorted order and forms a chain, for a height of 3.
            - text: 1, 7, 2, 6, 3, 5, 4
              why: Alternating low and high keys does not spread them out. They form one zigzag path of height 6.
            - text: 4, 2, 1, 3, 7, 5, 6
              why: The left side is as short as possible, but 7, 5 and 6 form a path on the right, for a height of 3.
        run:
          python: |
            def height(keys):
                if not keys: return -1
                return 1 + max(height([k for k in keys if k < keys[0]]), height([k for k in keys if k > keys[0]]))
            orders = ["4352617", "1726354", "4213756", "4672513"]
            assert [height(o) for o in orders[:3]] == [3, 6, 3]
            print(*min(orders, key=height), sep=", ")
        steps:
          - title: Picture the shortest tree for these keys
            text: |
              Seven keys exactly fill a tree of height 2. Its root must be the middle key, 4, and its children must be 2 and 6.
          - title: Say what an order must do to build it
            text: |
              Every parent must arrive before its children. So 4 leads, 2 precedes 1 and 3, and 6 precedes 5 and 7.
          - title: Test the orders against those conditions
            text: |
              Only 4, 6, 7, 2, 5, 1, 3 meets them all. It does no harm that 7 arrives before 2, since they are on opposite sides of the root.
        takeaway: A search tree stays short when the middle key of each range arrives before the rest of that range.
      - id: delete-and-put-back
        title: Deleting a key and putting it back
        skill: 5
        kind: chain
        variants:
          - {k: 50, old: 0, s: 62, fate: 'Its child 68 moves up under 75', path: [62, 25, 37, 43, 46]}
          - {k: 25, old: 1, s: 31, fate: 'It was a leaf, so nothing else moves', path: [50, 31, 12]}
          - {k: 75, old: 1, s: 88, fate: 'It was a leaf, so nothing else moves', path: [50, 88, 62, 68]}
        prompt: |
          The key @{k} is deleted from this binary search tree, using its inorder successor, and is then inserted again. There is no rebalancing. At what depth does it end up? The root has depth 0.
        figures:
          - alt: The root 50 has children 25 and 75. The 25 has children 12 and 37. The 37 has children 31 and 43, and 43 has only a right child 46. The 75 has children 62 and 88, and 62 has only a right child 68.
            graph: |
              graph {
                tree=binary
                50 -- 25; 50 -- 75; 25 -- 12; 25 -- 37; 37 -- 31; 37 -- 43; 43 -- 46 [side=right]
                75 -- 62; 75 -- 88; 62 -- 68 [side=right]
              }
        number:
          answer: count(path)
          slips:
            - value: old
              why: That returns the key to its old node. Its successor holds that node now, and an insertion always adds a leaf.
            - value: count(path) + 1
              why: That counts the nodes from the root to the new leaf. Depth counts the edges.
        run:
          python: |
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]])]
            root = t = build([50, 25, 75, 12, 37, 62, 88, 31, 43, 68, 46])
            def pop_least(p, s):
                if p[s][1]: return pop_least(p[s], 1)
                key, p[s] = p[s][0], p[s][2]
                return key
            while t[0] != @{k}: t = t[1 if @{k} < t[0] else 2]
            t[0] = pop_least(t, 2)
            def path(t): return [t[0]] + path(t[1 if @{k} < t[0] else 2]) if t else []
            assert path(root) == @{path} and t[0] == @{s}
            print(len(path(root)))
        steps:
          - title: Find the key that takes over the node
            text: |
              The node has two children, so it receives @{s}, the least key in its right subtree. @{fate}.
          - title: Search for the deleted key in the new tree
            text: |
              @{k} is less than @{s}, so the search turns left at its old node. Everything in that subtree is smaller than @{k}, so from there it keeps right. It passes @{path}.
          - title: Count the edges down to the new leaf
            text: |
              The key becomes the right child of @{path[end]}. It has @{count(path)} ancestors, so its depth is @{count(path)}.
        takeaway: Inserting a key does not undo its deletion, because it comes back as a leaf.
      - id: orders-for-one-tree
        title: How many orders build the same tree
        skill: 6
        kind: chain
        variants:
          - {a: 2, w: 1, left: '20 -- 10', says: 'only a left child 10', rule: 'On the left, 20 must precede 10, which allows 1 order'}
          - {a: 3, w: 1, left: '20 -- 10; 10 -- 15 [side=right]', says: 'only a left child 10, which has only a right child 15', rule: 'On the left, the keys must come as 20, 10, 15, which allows 1 order'}
          - {a: 3, w: 2, left: '20 -- 10; 20 -- 30', says: 'children 10 and 30', rule: 'On the left, 10 and 30 can likewise follow 20 in 2 orders'}
        let:
          C: combinations(a + 3, 3)
        prompt: |
          The @{a + 4} keys shown are inserted one at a time into an empty binary search tree, with no rebalancing. How many different insertion orders produce exactly this tree?
        figures:
          - alt: The root 40 has children 20 and 60. The 60 has children 50 and 70. The 20 has @{says}.
            graph: |
              graph {
                tree=binary
                40 -- 20; 40 -- 60; 60 -- 50; 60 -- 70; @{left}
              }
        number:
          answer: 2 * w * C
          slips:
            - value: 4 * w
              why: That finishes one side before starting the other. Keys from the two sides can also be mixed together.
            - value: C
              why: That counts the ways to mix the two sides, but not the different orders within a side, such as 50 before or after 70.
        run:
          python: |
            from itertools import permutations
            import re
            def build(keys): return keys and [keys[0], build([k for k in keys if k < keys[0]]), build([k for k in keys if k > keys[0]])]
            keys = [40, 60, 50, 70] + list(dict.fromkeys(map(int, re.findall("[0-9]+", "@{left}"))))
            want = build(keys)
            print(sum(build(list(p)) == want for p in permutations(keys)))
        steps:
          - title: State what the shape demands of an order
            text: |
              Each key must arrive after its ancestors, and nothing else matters. So 40 leads, and the other @{a + 3} keys follow.
          - title: Count the orders within each side
            text: |
              On the right, 60 leads, and 50 and 70 can follow in 2 orders. @{rule}.
          - title: Count the ways to mix the two sides
            text: |
              The sides do not affect each other, so any 3 of the @{a + 3} later turns can go to the right side.
              $$\binom{@{a + 3}}{3} = \frac{@{a + 3} \times @{a + 2} \times @{a + 1}}{3 \times 2 \times 1} = @{C}$$
          - title: Multiply the independent choices
            text: |
              Any left order goes with any right order and any mix.
              $$@{w} \times 2 \times @{C} = @{2 * w * C}$$
        takeaway: Two insertion orders build the same tree as long as both put every node after its ancestors.
