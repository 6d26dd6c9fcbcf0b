skills:
  - Follow next pointers to predict what a traversal visits
  - Order and debug the pointer updates that insert or delete a node
  - Trace splices in a doubly linked list with sentinels
  - Trace the in-place reversal of a singly linked list
  - Find a midpoint or a cycle with slow and fast pointers
  - Choose between an array and a linked list for a workload
lessons:
  - id: nodes-and-pointers
    title: Nodes and Pointers
    cards:
      - title: Each node points to the next
        text: |
          A **singly linked list** is a chain of **nodes** that may lie anywhere in memory. Each holds a value, `val`, and a pointer, `next`. The variable `head` points to the first node, and the last node's `next` is `None`.

          ```python
          p = head
          while p is not None:
              print(p.val)
              p = p.next
          ```

          For the list shown, this **traversal** prints 7, 2 and 9. The list consists of exactly the nodes that can be reached from `head`.
        figures:
          - alt: Head points to 7, which points to 2, then 9, then None.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.25; node [shape=box]
                head [shape=plain]; None [shape=plain]
                head -> 7 -> 2 -> 9 -> None
              }
      - title: Moving a variable or changing a link
        text: |
          `p = p.next` moves a variable along and leaves the list alone. `p.next = q` **changes a link** inside the node that `p` points to.

          In the list 7, 2, 9, with `p` at the 7, `p.next = p.next.next` makes the 7 point to the 9. The 2 is deleted because nothing leads to it, although it still points to the 9 itself.

          Inserting takes two links, one out of the new node and one into it. Before you overwrite any pointer, use or save its old value if you still need it.
    problems:
      - id: scattered-nodes
        title: A list scattered through memory
        skill: 1
        prompt: |
          The table shows five nodes in memory, and `head` holds the address 300. Put the values in the order in which a traversal visits them.

          | Address | `val` | `next` |
          |---|---|---|
          | 100 | K | 500 |
          | 200 | L | `None` |
          | 300 | M | 100 |
          | 400 | N | 200 |
          | 500 | P | 400 |
        order:
          - text: M
            why: It is stored at address 300, where `head` points.
          - text: K
            why: The node holding M points to address 100.
          - text: P
            why: The node holding K points to address 500.
          - text: N
            why: The node holding P points to address 400.
          - text: L
            why: The node holding N points to address 200, and the chain ends there.
        run:
          python: |
            memory = {100: ("K", 500), 200: ("L", None), 300: ("M", 100), 400: ("N", 200), 500: ("P", 400)}
            p = 300
            while p:
                val, p = memory[p]
                print(val)
        steps:
          - title: Find where the list begins
            text: |
              A list starts wherever `head` points, not at the lowest address. Address 300 holds M.
          - title: Use each next field as an address
            text: |
              From 300, the pointers lead to 100, 500, 400 and 200. Those nodes hold K, P, N and L.
          - title: Confirm where it ends
            text: |
              The node at 200 has `None` as its pointer, so L is last, although it lies next to K in the table.
        takeaway: The order of a linked list comes from its pointers, not from where its nodes sit in memory.
      - id: two-links-at-a-time
        title: A loop that takes two links at a time
        skill: 1
        variants:
          - {A: [4, 7, 2, 9, 5]}
          - {A: [8, 1, 6, 3, 7]}
          - {A: [3, 5, 9, 2, 6]}
        prompt: |
          What does this code print for the list shown?

          ```python
          total = 0
          p = head
          while p.next is not None:
              total += p.val
              p = p.next.next
          print(total)
          ```
        figures:
          - alt: From head, the list holds @{A}, and then ends.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3; node [shape=box, width=0.3]
                head [shape=plain]
                head -> @{A[1]} -> @{A[2]} -> @{A[3]} -> @{A[4]} -> @{A[5]}
              }
        number:
          answer: A[1] + A[3]
          slips:
            - value: A[1] + A[3] + A[5]
              why: That adds the last node too. Its `next` is `None`, so the test fails before it is added.
            - value: sum(A) - A[5]
              why: That advances one node in each pass. `p.next.next` follows two links.
        run:
          python: |
            from types import SimpleNamespace as Node
            head = None
            for v in reversed(@{A}): head = Node(val=v, next=head)
            prompt
        steps:
          - title: List the nodes on which p lands
            text: |
              Each pass follows two links, so `p` is at the @{A[1]}, then the @{A[3]}, then the @{A[5]}.
          - title: Apply the loop test at each of them
            text: |
              The test asks whether the node has a successor. The @{A[1]} and the @{A[3]} do. The @{A[5]} does not, so the body never runs for it.
          - title: Add the values from the passes that ran
            text: |
              Two passes ran, and the total is $@{A[1]} + @{A[3]} = @{A[1] + A[3]}$.
        takeaway: A loop that tests `p.next` stops on the last node without processing it.
      - id: move-to-the-front
        title: Moving a node to the front
        skill: 2
        kind: chain
        prompt: |
          Arrange the statements so that they move the node **after** `p` to the front, turning this list into C, A, B, D.
        figures:
          - alt: From head, the list holds A, B, C and D. The variable p points to B.
            graph: |
              digraph {
                layout=neato; node [shape=box, width=0.3]
                head [shape=plain, pos="0,0!"]; p [shape=plain, pos="1.4,0.6!"]
                A [pos="0.75,0!"]; B [pos="1.4,0!"]; C [pos="2.05,0!"]; D [pos="2.7,0!"]
                head -> A -> B -> C -> D; p -> B
              }
        order:
          - text: '`t = p.next`'
            why: The link from B is the only way to reach C, so it must be saved before it changes.
          - text: '`p.next = t.next`'
            why: This needs `t`, and it needs C to be still pointing to D.
          - text: '`t.next = head`'
            why: B now leads to D, so the link out of C is free to point to A.
          - text: '`head = t`'
            why: This overwrites the pointer to A, so C must already hold a copy of it.
        run:
          python: |
            from itertools import permutations
            from types import SimpleNamespace as Node
            for lines in permutations(["head = t", "p.next = t.next", "t = p.next", "t.next = head"]):
                head = None
                for v in "DCBA": head = Node(val=v, next=head)
                names = {"head": head, "p": head.next}
                try: exec("\n".join(lines), names)
                except NameError: continue
                p, seen = names["head"], ""
                while p and len(seen) < 9: seen, p = seen + p.val, p.next
                if seen == "CABD": print("\n".join(lines))
        steps:
          - title: Find what would be lost by unlinking too soon
            text: |
              Only B points to C. So `t = p.next` must take hold of C before that link is changed.
          - title: Close the gap while the old link survives
            text: |
              Only C points to D. `p.next = t.next` copies that link into B, leaving the list A, B, D.
          - title: Attach the node before moving the head
            text: |
              Only `head` points to A. `t.next = head` copies that pointer into C, and then `head = t` can safely replace it.
        takeaway: Overwrite a pointer only after the node that it leads to can be reached in some other way.
      - id: insertion-in-two-lines
        title: An attempt to insert a node
        skill: 2
        prompt: |
          A singly linked list holds A, B, C, and `p` points to A. The new node `x` holds X, and its `next` is `None`.

          ```python
          p.next = x
          x.next = p.next
          ```

          After this code runs, what does a traversal from A visit?
        choice:
          right: A, then X forever
          wrong:
            - text: A, X, B, C, then it ends
              why: That reads the old `p.next` in the second line. The first line has already replaced it.
            - text: A, X, then it ends
              why: B and C are lost, but the second line does change `x.next`, so it is no longer `None`.
            - text: A, X, A, X, and so on
              why: That would follow from `x.next = p`. The code assigns `p.next`, which is X itself.
        run:
          python: |
            from types import SimpleNamespace as Node
            p, x = None, Node(val="X", next=None)
            for v in "CBA": p = Node(val=v, next=p)
            prompt
            seen = ""
            while p and len(seen) < 20: seen, p = seen + p.val, p.next
            print("A, then X forever" if seen == "A" + "X" * 19 else seen)
        steps:
          - title: See what the first assignment overwrites
            text: |
              A now points to X. Its old pointer was the only way to reach B, so B and C are cut off.
          - title: Evaluate the right side of the next line
            text: |
              `p.next` is X by now, so the line makes X point to itself.
            figures:
              - alt: A points to X, and X points to itself. B points to C, but nothing points to B.
                graph: |
                  digraph {
                    rankdir=LR; ranksep=0.3; node [shape=box, width=0.3]
                    A -> X; X -> X; X -> B [style=invis]; B -> C
                    X [color=orange, style=filled]
                  }
          - title: Follow the links from the start
            text: |
              The traversal reaches X and never leaves it. Running the two lines in the opposite order would give A, X, B, C.
        takeaway: Point a new node at its successor before pointing its predecessor at it.
      - id: deleting-neighbors
        title: A loop meant to delete even values
        skill: 2
        kind: chain
        variants:
          - {A: [1, 4, 6, 8, 3]}
          - {A: [7, 2, 8, 4, 5]}
        prompt: |
          From `head`, a singly linked list holds @{A}. This code is meant to delete its even values. What does the list hold afterward?

          ```python
          prev = head
          cur = head.next
          while cur is not None:
              if cur.val % 2 == 0:
                  prev.next = cur.next
              prev = cur
              cur = cur.next
          ```
        choice:
          right: '@{A[1]}, @{A[3]}, @{A[5]}'
          wrong:
            - text: '@{A[1]}, @{A[5]}'
              why: That keeps `prev` at the @{A[1]} after a deletion. This code moves it onto the deleted node.
            - text: '@{A[1]}, @{A[3]}, @{A[4]}, @{A[5]}'
              why: That assumes that every later deletion fails. The @{A[3]} is still in the list, so changing its link does remove the @{A[4]}.
            - text: '@{A}'
              why: That treats `prev` as a copy of a node. It points to the real node, so assigning to `prev.next` changes a link.
        run:
          python: |
            from types import SimpleNamespace as Node
            head = None
            for v in reversed(@{A}): head = Node(val=v, next=head)
            prompt
            def values(p): return [p.val] + values(p.next) if p else []
            print(*values(head), sep=", ")
        steps:
          - title: Find where prev is after the first deletion
            text: |
              The @{A[1]} is linked to the @{A[3]}, which removes the @{A[2]}. Then `prev = cur` puts `prev` on that removed node.
          - title: Record the link that each pass changes
            text: |
              A removed node keeps its own pointer, so `cur` still visits every node.

              | `prev` | `cur` | New link |
              |---|---|---|
              | @{A[1]} | @{A[2]} | @{A[1]} to @{A[3]} |
              | @{A[2]} | @{A[3]} | @{A[2]} to @{A[4]} |
              | @{A[3]} | @{A[4]} | @{A[3]} to @{A[5]} |
          - title: Follow the links from the head
            text: |
              They lead through @{A[1]}, @{A[3]} and @{A[5]}. The link that bypasses the @{A[3]} is in a node that nothing reaches. The fix is to advance `prev` only when `cur` is kept.
        takeaway: A deletion works only if the link that it changes belongs to a node that is still in the list.
  - id: splicing-and-reversing
    title: Splicing and Reversing
    cards:
      - title: Links in both directions
        text: |
          In a **doubly linked list**, each node has `prev` as well as `next`. Two **sentinels**, dummy nodes at the head and the tail, give every real node a neighbor on each side. The ends then need no special code.

          Each pair of neighbors is joined by two pointers, and an edit must set both. Putting Q between P and R makes two new pairs, so it takes four assignments. A forward traversal reads only `next`, and a backward one reads only `prev`, so a faulty edit can make them disagree.
        figures:
          - alt: A head sentinel, P, R and a tail sentinel, with links in both directions between neighbors.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.35; node [shape=box, width=0.3]; edge [dir=both]
                head [style=dashed]; tail [style=dashed]
                head -> P -> R -> tail
              }
      - title: Reverse one link at a time
        text: |
          A singly linked list can be reversed **in place**, without new nodes. Keep two separate chains: `prev` leads the part already reversed, and `cur` leads the rest.

          Each pass saves the node after `cur`, points `cur` back at `prev`, and advances both variables. For the list 1, 2:

          | Passes | From `prev` | From `cur` |
          |---|---|---|
          | 0 | empty | 1, 2 |
          | 1 | 1 | 2 |
          | 2 | 2, 1 | empty |

          At the end, `prev` is the new head. Any other pointer still leads to the same node as before.
    problems:
      - id: unlink-between-sentinels
        title: Removing a node with two neighbors
        skill: 3
        prompt: |
          In a doubly linked list with head and tail sentinels, `x` is a real node. After `a = x.prev` and `b = x.next`, which assignments remove `x` from the traversals in both directions?
        choice:
          right: '`a.next = b; b.prev = a`'
          wrong:
            - text: '`a.prev = b; b.next = a`'
              why: Those are the pointers that face away from `x`. The two that lead to it are unchanged.
            - text: '`x.next = a; x.prev = b`'
              why: That changes only the pointers out of `x`. Both neighbors still lead to it.
            - text: '`a.next = b; x.prev = a`'
              why: That fixes the forward direction, but `b.prev` still leads a backward traversal to `x`.
        run:
          python: |
            from types import SimpleNamespace as Node
            for code in ["a.next = b; b.prev = a", "a.prev = b; b.next = a", "x.next = a; x.prev = b", "a.next = b; x.prev = a"]:
                a, x, b = Node(), Node(), Node()
                a.next, x.next, b.prev, x.prev = x, b, x, a
                exec(code, {"a": a, "b": b, "x": x})
                if a.next is b and b.prev is a: print(code)
        steps:
          - title: Find the pointers that lead to the node
            text: |
              A forward traversal enters `x` through `a.next`, and a backward one enters through `b.prev`. Those two must change.
          - title: Send each one past it
            text: |
              `a.next = b` skips `x` going forward, and `b.prev = a` skips it going backward. The pointers inside `x` no longer matter.
          - title: Check the ends of the list
            text: |
              If `x` is the only real node, `a` and `b` are the sentinels. They become neighbors, which is just what an empty list looks like.
        takeaway: To remove a node, change the pointers that lead to it, not the ones that lead from it.
      - id: reversal-paused
        title: A reversal stopped partway
        skill: 4
        variants:
          - {A: [5, 8, 2, 7, 4], k: 3}
          - {A: [9, 3, 6, 1, 8], k: 2}
        prompt: |
          This code runs on the list shown. Match each expression to its value afterward.

          ```python
          prev, cur = None, head
          for _ in range(@{k}):
              after = cur.next
              cur.next = prev
              prev = cur
              cur = after
          ```
        figures:
          - alt: From head, the list holds @{A}, and then ends.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.3; node [shape=box, width=0.3]
                head [shape=plain]
                head -> @{A[1]} -> @{A[2]} -> @{A[3]} -> @{A[4]} -> @{A[5]}
              }
        match:
          - left: '`prev.val`'
            right: '`@{A[k]}`'
            why: The node handled in the latest pass leads the reversed part.
          - left: '`cur.val`'
            right: '`@{A[k + 1]}`'
            why: It is the earliest node whose link has not been turned.
          - left: '`prev.next.val`'
            right: '`@{A[k - 1]}`'
            why: The link out of the @{A[k]} now leads to the node that used to precede it.
          - left: '`head.next`'
            right: '`None`'
            why: The variable `head` never moved, and its node is now the end of the reversed part.
        run:
          python: |
            from types import SimpleNamespace as Node
            head = None
            for v in reversed(@{A}): head = Node(val=v, next=head)
            prompt
            print(prev.val, cur.val, prev.next.val, head.next, sep="\n")
        steps:
          - title: Trace the opening pass
            text: |
              `prev` is `None`, so the @{A[1]} is made to point to `None`. Nothing assigns to `head`, so it stays on that node.
          - title: Move one node across in each later pass
            text: |
              Each pass takes the front node of the remaining chain and puts it on the front of the reversed one. After @{k} passes, the nodes up to the @{A[k]} have crossed.
          - title: Read the two chains
            text: |
              From `prev`, the chain runs backward from the @{A[k]}, with the @{A[k - 1]} next. From `cur`, the untouched chain is @{A[k + 1:5]}. No link joins the two.
        takeaway: Partway through a reversal there are two separate lists, one led by `prev` and one by `cur`.
      - id: backward-after-insertion
        title: Walking backward after an insertion
        skill: 3
        kind: chain
        prompt: |
          In this doubly linked list, `p` points to A. The code is meant to insert the new node `x`, which holds X, after it.

          ```python
          x.prev = p
          x.next = p.next
          p.next = x
          p.next.prev = x
          ```

          Which values does a **backward** traversal from the tail sentinel now visit?
        figures:
          - alt: A head sentinel, A, B, C and a tail sentinel, with links in both directions between neighbors.
            graph: |
              digraph {
                rankdir=LR; ranksep=0.38; node [shape=box, width=0.3]; edge [dir=both]
                head [style=dashed]; tail [style=dashed]
                head -> A -> B -> C -> tail
              }
        choice:
          right: C, B, A
          wrong:
            - text: C, B, X, A
              why: That takes `p.next` in the last line to be B. The line before has already changed it to X.
            - text: C, B, then X forever
              why: X does point back to itself, but B does not point back to X, so the traversal never gets there.
            - text: C, X, A
              why: That has X replace B. No line changes the `prev` of C, which still leads to B.
        run:
          python: |
            from types import SimpleNamespace as Node
            nodes = [Node(val=v) for v in "hABCt"]
            for u, v in zip(nodes, nodes[1:]): u.next, v.prev = v, u
            p, x = nodes[1], Node(val="X")
            prompt
            def back(n): return [] if n.val == "h" else [n.val] + back(n.prev)
            print(*back(nodes[-1].prev), sep=", ")
        steps:
          - title: Name the node that each line changes
            text: |
              The first two lines point X back to A and forward to B. The third points A forward to X, so the forward order is A, X, B, C.
          - title: Evaluate the last line with the current links
            text: |
              `p.next` is now X, so this line sets the `prev` of X to X itself. The `prev` of B is never assigned.
          - title: Follow only the prev pointers
            text: |
              The tail leads to C, C leads to B, and B still leads to A. The traversal misses X. Swapping the last two lines would fix it.
        takeaway: An expression such as `p.next.prev` changes its meaning as soon as `p.next` is assigned.
      - id: reverse-from-the-middle
        title: Reversing from the third node
        skill: 4
        kind: chain
        variants:
          - {A: [1, 2, 3, 4, 5]}
          - {A: [6, 9, 4, 7, 2]}
        prompt: |
          From `head`, a singly linked list holds @{A}. What does a traversal from `head` visit after this code runs?

          ```python
          def reverse(cur):
              prev = None
              while cur is not None:
                  after = cur.next
                  cur.next = prev
                  prev, cur = cur, after
              return prev

          r = reverse(head.next.next)
          ```
        choice:
          right: '@{A[1:3]}'
          wrong:
            - text: '@{A[1:2]}, @{A[5]}, @{A[4]}, @{A[3]}'
              why: That needs the returned node to be stored in `head.next.next`. It is stored only in `r`.
            - text: '@{A[1:2]}'
              why: Passing a node to a function does not unlink it. The @{A[2]} still points to the @{A[3]}.
            - text: '@{A}'
              why: That has the function reverse a copy. It changes the links of the original nodes.
        run:
          python: |
            from types import SimpleNamespace as Node
            head = None
            for v in reversed(@{A}): head = Node(val=v, next=head)
            prompt
            def values(p): return [p.val] + values(p.next) if p else []
            print(*values(head), sep=", ")
        steps:
          - title: Find the nodes that the function can reach
            text: |
              It starts two links along, at the @{A[3]}. It cannot go backward, so the links out of the @{A[1]} and the @{A[2]} are untouched.
          - title: Reverse that part
            text: |
              The @{A[3]} now points to `None`, the @{A[4]} to the @{A[3]}, and the @{A[5]} to the @{A[4]}. The function returns the @{A[5]}.
            figures:
              - alt: Head leads through @{A[1]} and @{A[2]} to @{A[3]}. The variable r leads through @{A[5]} and @{A[4]} to the same node, @{A[3]}.
                graph: |
                  digraph {
                    rankdir=LR; ranksep=0.3; node [shape=box, width=0.3]
                    head [shape=plain]; r [shape=plain]
                    head -> @{A[1]} -> @{A[2]} -> @{A[3]}; r -> @{A[5]} -> @{A[4]} -> @{A[3]}
                  }
          - title: Traverse from the head
            text: |
              The @{A[2]} still leads to the @{A[3]}, which is now an end. Adding `head.next.next = r` would reconnect the whole reversed part.
        takeaway: After reversing part of a list, point the node before that part at its new first node.
      - id: splice-a-run
        title: Six assignments on a doubly linked list
        skill: 3
        kind: chain
        prompt: |
          A doubly linked list holds A, B, C, D, E between its sentinels. The variable `a` points to B, `b` points to C, and `p` points to D.

          ```python
          a.prev.next = b.next
          b.next.prev = a.prev
          b.next = p.next
          p.next.prev = b
          p.next = a
          a.prev = p
          ```

          Put the values in the order in which a **backward** traversal from the tail sentinel visits them afterward.
        order:
          - text: E
            why: No line changes the `prev` of the tail sentinel.
          - text: C
            why: '`p.next.prev = b` runs while `p.next` is still E, so E points back to C.'
          - text: B
            why: The links between B and C are never touched.
          - text: D
            why: '`a.prev = p` points B back to D.'
          - text: A
            why: '`b.next.prev = a.prev` pointed D back to A when the gap was closed.'
        run:
          python: |
            from types import SimpleNamespace as Node
            nodes = [Node(val=v) for v in "hABCDEt"]
            for u, v in zip(nodes, nodes[1:]): u.next, v.prev = v, u
            a, b, p = nodes[2:5]
            prompt
            n = nodes[-1].prev
            while n.val != "h":
                print(n.val)
                n = n.prev
        steps:
          - title: Read the lines in pairs, each joining two nodes
            text: |
              At the start, `a.prev` is A and `b.next` is D. The first two lines join A and D in both directions, which cuts out the run B, C.
          - title: Attach the far end of the run
            text: |
              `p.next` is still E, so the next two lines join C and E.
          - title: Attach the near end and read the result
            text: |
              The last two lines join D and B. Forward, the list is A, D, B, C, E. Every join set both pointers, so backward it is E, C, B, D, A.
        takeaway: A run of any length moves with six pointer changes, because the links inside it stay as they are.
  - id: two-pointers-and-trade-offs
    title: Two Pointers and Trade-Offs
    cards:
      - title: One pointer at twice the speed
        text: |
          Start two pointers at the head. In each round, `slow` follows one link and `fast` follows two. When `fast` runs out of list, `slow` has covered half the distance, so it marks the **middle**.

          With five nodes numbered 1 to 5, `slow` visits 2 and 3 while `fast` visits 3 and 5. A list of even length has two middle nodes, and the exact loop test decides which one you get.
      - title: In a cycle, the fast pointer catches up
        text: |
          If the last node links back into the list, there is a **cycle**, and `fast` never runs out. After $t$ rounds it has followed $t$ more links than `slow`.

          The two are on the same node exactly when `slow` has reached the cycle and that lead is a whole number of laps.

          Suppose that the cycle has 3 nodes and begins 7 links from the head. Rounds 3 and 6 are too early, so the pointers first meet after round 9.
      - title: Array or linked list?
        text: |
          An array finds any index by arithmetic, but it shifts items to insert or delete. A linked list must walk to a position, but once there it changes only a few pointers.

          | Task | Array | Doubly linked |
          |---|---|---|
          | Reach an index | $O(1)$ | $O(n)$ |
          | Insert or delete there | $O(n)$ | $O(1)$ |
          | Append | $O(1)$ | $O(1)$ |

          The array's append cost is amortized. Weigh each cost by how often your program pays it.
    problems:
      - id: which-middle
        title: Where the slow pointer stops
        skill: 5
        variants:
          - {n: 8}
          - {n: 14}
          - {n: 20}
        prompt: |
          From `head`, a singly linked list holds the integers 1 to @{n} in order. What does this code print?

          ```python
          slow = fast = head
          while (fast is not None and
                 fast.next is not None):
              slow = slow.next
              fast = fast.next.next
          print(slow.val)
          ```
        number:
          answer: n / 2 + 1
          slips:
            - value: n / 2
              why: That stops with `fast` on @{n - 1}. That node has a successor, so one more pass runs.
        run:
          python: |
            from types import SimpleNamespace as Node
            head = None
            for v in range(@{n}, 0, -1): head = Node(val=v, next=head)
            prompt
        steps:
          - title: Locate both pointers after any number of passes
            text: |
              Both start on 1. After $t$ passes, `slow` is on $1 + t$ and `fast` is on $1 + 2t$, so `fast` visits only odd values.
          - title: Test the loop near the end of the list
            text: |
              After @{n / 2 - 1} passes, `fast` is on @{n - 1}. It and its successor both exist, so another pass runs and makes `fast` equal to `None`.
          - title: Read the slow pointer
            text: |
              It has made @{n / 2} moves and is on $1 + @{n / 2} = @{n / 2 + 1}$, the later of the two middle nodes.
        takeaway: For a list of even length, trace the last pass to see which middle node the slow pointer reaches.
      - id: workload-for-a-list
        title: When links pay off
        skill: 6
        prompt: |
          A long playlist can be stored in order in a dynamic array, starting at index 0, or in a doubly linked list with sentinels. Each task below is repeated many times. For which one is the linked list faster by more than a constant factor?
        choice:
          right: Move a song, already located, to the front
          wrong:
            - text: Jump to the song at a random position
              why: That favors the array, which computes an address. The list must walk there link by link.
            - text: Add up the playing times of all the songs
              why: Both structures must visit every song once, so both take linear time.
            - text: Add a new song at the end of the playlist
              why: The array sometimes copies everything, but so rarely that appends take amortized constant time in it too.
        steps:
          - title: Identify what a linked list avoids
            text: |
              It never shifts items. That helps only when a task changes the order away from the end, and no walk is needed to find the place.
          - title: Set aside the tasks that shift nothing
            text: |
              Totaling is linear in both structures, and appending averages constant time in both. Jumping to a position is constant only in the array.
          - title: Cost the task that rearranges songs
            text: |
              The array must shift every earlier song to free index 0. The list unlinks the node and relinks it after the head sentinel, in constant time.
        takeaway: A linked list wins when you rearrange items that you already have pointers to.
      - id: meeting-in-a-cycle
        title: Where two pointers meet
        skill: 5
        variants:
          - {j: 3, fast: '3, 5, 7, 3, 5, 7'}
          - {j: 4, fast: '3, 5, 7, 4, 6'}
          - {j: 2, fast: '3, 5, 7, 2, 4, 6, 8'}
        let:
          L: 9 - j
        prompt: |
          Two pointers start on node 1 of this list. In each round, `slow` follows one link and `fast` follows two. On which node do they first **end a round** together?
        figures:
          - alt: Nodes 1 to 8 are linked in order, and node 8 links back to node @{j}.
            graph: |
              digraph {
                layout=neato; node [shape=circle]
                1 [pos="0,1!"]; 2 [pos="0.8,1!"]; 3 [pos="1.6,1!"]; 4 [pos="2.4,1!"]
                5 [pos="3.1,0.5!"]; 6 [pos="2.4,0!"]; 7 [pos="1.6,0!"]; 8 [pos="0.8,0!"]
                1 -> 2 -> 3 -> 4 -> 5 -> 6 -> 7 -> 8 -> @{j}
              }
        number:
          answer: L + 1
          slips:
            - value: j
              why: That is where the cycle begins. When `slow` arrives there, `fast` is further around it.
            - value: L
              why: That is the number of rounds. The pointers start on node 1, so `slow` is one node further than that.
        run:
          python: |
            def step(v): return @{j} if v == 8 else v + 1
            slow, fast = step(1), step(step(1))
            while slow != fast: slow, fast = step(slow), step(step(fast))
            print(slow)
        steps:
          - title: List where the fast pointer ends each round
            text: |
              The link from 8 back to @{j} counts as one move like any other. So `fast` lands on @{fast}.
          - title: Compare with the slow pointer round by round
            text: |
              In the same rounds, `slow` lands on @{2:(L + 1)}. The two lists first agree in round @{L}, on node @{L + 1}.
          - title: Check with the length of the cycle
            text: |
              Nodes @{j} to 8 form a cycle of @{L}. `fast` gains one link in each round, so after @{L} rounds it is exactly one lap ahead.
        takeaway: Slow and fast pointers meet somewhere in the cycle, but not necessarily where it begins.
      - id: reads-that-repay-a-shift
        title: When the array catches up
        skill: 6
        kind: chain
        variants:
          - {n: 1000, k: 40}
          - {n: 600, k: 50}
          - {n: 2000, k: 25}
        prompt: |
          A sequence has @{n} items. A job inserts one item at the front, and then reads the item at index @{k} several times. Indexes start at 0.

          Each insertion or read costs 1 step, plus 1 for every item shifted or `next` link followed. A linked list starts each read from its first node.

          What is the least number of reads for which an array with spare room takes **fewer** steps for the job than a singly linked list?
        number:
          answer: n / k + 1
          slips:
            - value: n / k
              why: With that many reads the two totals are equal. The array needs one more read to come out ahead.
            - value: '1'
              why: That compares only the reads. The array starts @{n} steps behind, because its insertion shifts every item.
        run:
          python: |
            array, linked, reads = 1 + @{n}, 1, 0
            while array >= linked:
                array, linked, reads = array + 1, linked + 1 + @{k}, reads + 1
            print(reads)
        steps:
          - title: Compare the costs of the insertion
            text: |
              The array shifts all @{n} items, while the list just links a node in front. So the array starts @{n} steps behind.
          - title: Compare the costs of one read
            text: |
              The array goes straight to index @{k}, while the list follows @{k} links. Each read wins back @{k} steps.
          - title: Find when the savings pass the deficit
            text: |
              The totals are level after $@{n} / @{k} = @{n / k}$ reads, so the array is ahead from @{n / k + 1} reads on.
        takeaway: The better structure depends on the mix of operations, not on the cost of any one of them.
      - id: cycle-length-from-a-meeting
        title: What a meeting time reveals
        skill: 5
        kind: chain
        variants:
          - {m: 10, t: 12, L: 4}
          - {m: 12, t: 15, L: 5}
          - {m: 16, t: 18, L: 9}
        prompt: |
          A linked list has a cycle whose first node is @{m} links from the head. Two pointers start at the head. In each round, one follows one link and the other follows two. They first end a round on the same node after @{t} rounds.

          Which of these could be the number of nodes in the cycle?
        choice:
          show: '@{it}'
          right: {value: L}
          wrong:
            - value: t - m
              why: That is how far the slow pointer has gone inside the cycle. With a cycle that short, they would meet after @{m} rounds.
            - value: 2 * t
              why: That is how far the fast pointer has gone. Its lead is only @{t} links, which would be half a lap.
            - value: m
              why: That is the distance to the cycle. With a cycle of that length, the lead would be a full lap after just @{m} rounds.
        verify: 'place(s) = s < m ? s : m + mod(s - m, answer); place(t) == place(2 * t) and countOf(f(s) = place(s) == place(2 * s), 1, t) == 1'
        steps:
          - title: Turn the meeting into a fact about laps
            text: |
              The pointers have followed @{t} and @{2 * t} links. They are on one node, so the extra @{t} links are whole laps, and the cycle's length divides @{t}.
          - title: Use the fact that they did not meet sooner
            text: |
              Both are in the cycle from round @{m} on. So no round number from @{m} to @{t - 1} can be a multiple of its length.
          - title: Test the lengths on offer
            text: |
              Only @{t - m} and @{L} divide @{t}. But @{t - m} also divides @{m}, while the multiples of @{L} jump from @{t - L} to @{t}. So the cycle could have @{L} nodes.
        takeaway: The pointers first meet at the earliest multiple of the cycle's length by which the slow one has entered the cycle.
