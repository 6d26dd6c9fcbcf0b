skills:
  - Trace pseudocode and flowcharts with loops and conditions
  - Evaluate a recursive function and count its calls
  - Trace operations on stacks, queues, trees and graphs
  - Follow sorting, searching and hashing step by step
  - Find and use the big-O running time of an algorithm
  - Choose test levels and cases that cover branches and boundaries
lessons:
  - id: tracing-and-recursion
    title: Control Flow and Recursion
    cards:
      - title: Trace with a table
        text: |
          Write down every variable after each pass of a loop. An assignment takes effect at once, so later lines see the new value. A `while` loop tests only at the top, and `for i = 1 to 3` includes both ends.

          ```text
          s = 0
          for i = 1 to 3
            s = 2*s + i
          ```

          Here `s` becomes 1, 4 and then 11. In this pseudocode, indentation marks a block. `div` divides and drops the remainder, while `mod` keeps only the remainder: `17 div 5` is 3, and `17 mod 5` is 2.
      - title: Passing arguments
        text: |
          A parameter passed **by value** is a private copy, so changing it does nothing to the caller's variable. A parameter passed **by reference** is another name for the caller's variable, so every change to it lasts.

          Suppose that a procedure doubles its parameter, and is called with a variable that holds 5. Afterward that variable is still 5 if it was passed by value, and 10 if it was passed by reference.
      - title: Recursion
        text: |
          A recursive function calls itself on a smaller case until it reaches a **base case**. Each call has its own variables, and waits for the calls that it makes. Work written after a call is therefore done on the way back, deepest call first.

          ```text
          function p(n)
            if n == 0 then return 1
            return 3 * p(n - 1)
          ```

          To evaluate it, build up from the base: `p(0)` is 1, `p(1)` is 3 and `p(2)` is 9. Calls can be counted the same way. Each call counts as one, plus all the calls that it causes, even if they repeat earlier work.
    problems:
      - id: parameter-passing
        title: Four ways to pass two arguments
        skill: 1
        variants:
          - {a: 3, b: 4}
          - {a: 5, b: 2}
        prompt: |
          Match each way of passing the arguments to what this program prints.

          ```text
          procedure mix(p, q)
            p = p + q
            q = p * q

          x = @{a}
          y = @{b}
          mix(x, y)
          print x + y
          ```
        match:
          - left: Both by value
            right: '@{a + b}'
            why: The procedure changes only its own copies.
          - left: Only `p` by reference
            right: '@{a + 2 * b}'
            why: '`x` becomes @{a + b}, and `y` stays at @{b}.'
          - left: Only `q` by reference
            right: '@{a + (a + b) * b}'
            why: '`y` becomes @{(a + b) * b}, and `x` stays at @{a}.'
          - left: Both by reference
            right: '@{(a + b) * (b + 1)}'
            why: Both assignments reach the caller's variables.
        run:
          python: |
            for rp, rq in [(0, 0), (1, 0), (0, 1), (1, 1)]:
                x, y = [@{a}], [@{b}]
                p = x if rp else x[:]
                q = y if rq else y[:]
                p[0] = p[0] + q[0]
                q[0] = p[0] * q[0]
                print(x[0] + y[0])
        steps:
          - title: Trace the procedure's own variables
            text: |
              In every case, `p` becomes $@{a} + @{b} = @{a + b}$. The next line uses that new value, so `q` becomes $@{a + b} \times @{b} = @{(a + b) * b}$.
          - title: Decide which changes reach the caller
            text: |
              `x` ends as @{a + b} if `p` is a reference, and otherwise stays at @{a}. Likewise `y` ends as @{(a + b) * b} or stays at @{b}.
          - title: Add the pair in each case
            text: |
              With neither, only `p`, only `q`, and both passed by reference, the sums are @{a + b}, @{a + 2 * b}, @{a + (a + b) * b} and @{(a + b) * (b + 1)}.
        takeaway: A value parameter changes inside the procedure just the same, but the caller never sees it.
      - id: loop-with-div-and-mod
        title: A loop that takes a number apart
        skill: 1
        variants:
          - {n: 46}
          - {n: 59}
          - {n: 65}
        let:
          d: map(0:3, f(k) = mod(floor(n / 3^k), 3))
          r: map(1:4, g(j) = iterate(h(x, k) = 3 * x + d[k], 0, j))
        prompt: |
          What does this pseudocode print? `div` is integer division, and `mod` gives the remainder.

          ```text
          n = @{n}
          r = 0
          while n > 0
            r = 3*r + (n mod 3)
            n = n div 3
          print r
          ```
        number:
          answer: r[4]
          slips:
            - value: r[3]
              why: That stops when `n` falls below 3. The loop runs once more, until `n` is 0.
            - value: sum(d)
              why: That adds the remainders without tripling `r` on each pass.
        run:
          python: |
            n, r = @{n}, 0
            while n > 0:
                r = 3 * r + n % 3
                n //= 3
            print(r)
        steps:
          - title: Follow the variable that controls the loop
            text: |
              Repeated integer division takes `n` through @{n}, @{floor(n / 3)}, @{floor(n / 9)}, @{floor(n / 27)} and 0, so there are four passes.
          - title: Update the result on each pass
            text: |
              The remainder is taken before `n` shrinks, and is added to three times the old `r`.

              | `n` | `n mod 3` | New `r` |
              |---|---|---|
              | @{n} | @{d[1]} | @{r[1]} |
              | @{floor(n / 3)} | @{d[2]} | @{r[2]} |
              | @{floor(n / 9)} | @{d[3]} | @{r[3]} |
              | @{floor(n / 27)} | @{d[4]} | @{r[4]} |
          - title: Check by seeing what the loop does
            text: |
              It reverses the base-3 digits of the number, so the first remainder gets the highest weight.
              $$27(@{d[1]}) + 9(@{d[2]}) + 3(@{d[3]}) + @{d[4]} = @{r[4]}$$
        takeaway: List the loop variable's values first, so that you know exactly how many passes to trace.
      - id: print-around-recursion
        title: Printing before and after a call
        skill: 2
        variants:
          - {n: 13}
          - {n: 10}
          - {n: 15}
        let:
          a: floor(n / 2)
          b: floor(n / 4)
        prompt: |
          In this pseudocode, `div` is integer division. What does `show(@{n})` print, in order?

          ```text
          procedure show(n)
            if n > 3 then
              print n
              show(n div 2)
            print n + 1
          ```
        choice:
          right: '`@{n} @{a} @{b + 1} @{a + 1} @{n + 1}`'
          wrong:
            - text: '`@{n} @{n + 1} @{a} @{a + 1} @{b + 1}`'
              why: That finishes each call before starting the next. A call waits at the recursive line until the inner one is done.
            - text: '`@{n} @{a} @{b + 1} @{b + 1} @{b + 1}`'
              why: That shares one `n` among all the calls. Each call keeps its own.
            - text: '`@{n} @{a} @{b + 1}`'
              why: That treats the last line as an `else`. It is outside the `if`, so every call runs it.
        run:
          python: |
            out = []
            def show(n):
                if n > 3:
                    out.append(n)
                    show(n // 2)
                out.append(n + 1)
            show(@{n})
            print(*out)
        steps:
          - title: Follow the calls inward
            text: |
              Both @{n} and @{a} exceed 3, so each is printed before its call goes deeper. Those two calls are left waiting.
          - title: Run the deepest call
            text: |
              `show(@{b})` skips the `if` block, but still runs the last line and prints @{b + 1}.
          - title: Finish the waiting calls
            text: |
              They resume in reverse order, each with its own `n`, and print @{a + 1} and then @{n + 1}.
        takeaway: Statements before a recursive call run outermost first, and those after it run innermost first.
      - id: flowchart-output
        title: Output of a flowchart
        skill: 1
        kind: chain
        prompt: |
          What values does this flowchart print?
        figures:
          - alt: Start with x = 2 and y = 9. Test x < y. If yes, set x = 2x + 1; if no, set y = y + x. After either, test x + y > 40. If no, return to the first test; if yes, print x and y.
            graph: |
              digraph {
                ranksep=0.25; nodesep=0.25; node [shape=box]
                s [label="x = 2, y = 9"]; t [shape=diamond, label="x < y?", margin=0.02]
                a [label="x = 2x + 1"]; b [label="y = y + x"]
                u [shape=diamond, label="x + y > 40?", margin=0.02]; p [label="print x, y"]
                s -> t; t -> a [label=" yes"]; t -> b [label=" no"]; a -> u; b -> u
                u -> p [label=" yes"]; u:e -> t:e [taillabel="no", labelangle=-50, labeldistance=1.8, constraint=false]
              }
        choice:
          right: 23 and 20
          wrong:
            - text: 11 and 20
              why: That stops before the pass that takes the sum over 40. The test comes after the update.
            - text: 23 and 43
              why: That makes one more pass, but the sum of 23 and 20 has already ended the loop.
            - text: 47 and 9
              why: That takes the same branch every time. The loop returns to the comparison, which fails once $x$ is 11.
        run:
          python: |
            x, y = 2, 9
            while True:
                if x < y:
                    x = 2 * x + 1
                else:
                    y = y + x
                if x + y > 40:
                    break
            print(x, "and", y)
        steps:
          - title: Find the shape of the loop
            text: |
              Each pass compares the two variables and changes just one of them. The exit test comes afterward, so it sees the new values.
          - title: Trace the passes
            text: |
              Each comparison uses the values from the row above, starting with 2 and 9.

              | $x < y$? | $x$ | $y$ | Sum |
              |---|---|---|---|
              | Yes | 5 | 9 | 14 |
              | Yes | 11 | 9 | 20 |
              | No | 11 | 20 | 31 |
              | Yes | 23 | 20 | 43 |
          - title: Stop at the first sum above the limit
            text: |
              The fourth pass brings the sum to 43, so the chart prints 23 and 20.
        takeaway: A loop tested at the bottom always completes the pass that makes its exit condition true.
      - id: two-branch-recursion
        title: A function that calls itself twice
        skill: 2
        variants:
          - {n: 5, k: 2}
          - {n: 5, k: 3}
          - {n: 5, k: 4}
        let:
          v: map(1:5, g(j) = iterate(h(x) = [x[2], x[3], x[3] + k * x[1]], [0, 1, 2], j)[2])
        prompt: |
          What value does `f(@{n})` return?

          ```text
          function f(n)
            if n <= 1 then
              return n + 1
            return f(n-1) + @{k}*f(n-3)
          ```
        choice:
          show: '@{it}'
          right: {value: 'v[5]'}
          wrong:
            - value: v[4]
              why: That is `f(4)`, one step short.
            - value: iterate(h(x) = [x[2], x[3], x[3] + k * x[1]], [1, 1, 2], 4)[3]
              why: That treats `f(-1)` as if it were `f(0)`. The base case returns $-1 + 1 = 0$.
            - value: iterate(h(x) = [x[2], x[2] + k * x[1]], [1, 2], 4)[2]
              why: That combines the two previous values, as in the Fibonacci sequence. The second call goes back three places.
        run:
          python: |
            def f(n):
                return n + 1 if n <= 1 else f(n - 1) + @{k} * f(n - 3)
            print(f(@{n}))
        steps:
          - title: Find every base case that can be reached
            text: |
              Subtracting 3 from 2 goes below zero, so there are three: `f(-1)` is 0, `f(0)` is 1 and `f(1)` is 2.
          - title: Build upward from them
            text: |
              Each value is the one before it plus @{k} times the one three places back.
              $$\begin{aligned} f(2) &= 2 + @{k}(0) = @{v[2]} \\ f(3) &= @{v[2]} + @{k}(1) = @{v[3]} \\ f(4) &= @{v[3]} + @{k}(2) = @{v[4]} \end{aligned}$$
          - title: Combine the two calls at the top
            text: |
              `f(5)` needs `f(4)` and `f(2)`.
              $$f(5) = @{v[4]} + @{k}(@{v[2]}) = @{v[5]}$$
        takeaway: Evaluate a branching recursion from its base cases upward, and check for arguments that overshoot.
      - id: array-updated-in-place
        title: An array updated in place
        skill: 1
        kind: chain
        variants:
          - {A: [4, 7, 5, 9, 6]}
          - {A: [3, 8, 6, 2, 7]}
          - {A: [5, 2, 6, 9, 4]}
        let:
          v: 'map(1:4, g(j) = iterate(h(x, k) = A[k + 1] > x ? A[k + 1] - x : A[k + 1] + x, A[1], j))'
        prompt: |
          The elements `A[1]` to `A[5]` start as @{A}. What does this pseudocode print?

          ```text
          s = 0
          for i = 2 to 5
            if A[i] > A[i-1] then
              A[i] = A[i] - A[i-1]
            else
              A[i] = A[i] + A[i-1]
            s = s + A[i]
          print s
          ```
        choice:
          show: '@{it}'
          right: {value: sum(v)}
          wrong:
            - value: 'sumOf(f(k) = A[k] > A[k - 1] ? A[k] - A[k - 1] : A[k] + A[k - 1], 2, 5)'
              why: That uses the original value of `A[i-1]` each time, but the previous pass has just changed it.
            - value: sum(v) + A[1]
              why: That includes `A[1]` in the sum. The loop starts at 2, so it is never added.
            - value: sum(A) - A[1]
              why: That adds each element before it is changed. The addition comes after the `if`.
        run:
          python: |
            A, s = [None] + @{A}, 0
            for i in range(2, 6):
                if A[i] > A[i - 1]:
                    A[i] -= A[i - 1]
                else:
                    A[i] += A[i - 1]
                s += A[i]
            print(s)
        steps:
          - title: Notice what each pass reads
            text: |
              A pass overwrites `A[i]`, and the next pass reads that same element as `A[i-1]`. So each result feeds the next comparison.
          - title: Trace the four passes
            text: |
              Subtract the left neighbor when it is smaller, and otherwise add it.

              | `i` | Neighbor | Old | New |
              |---|---|---|---|
              | 2 | @{A[1]} | @{A[2]} | @{v[1]} |
              | 3 | @{v[1]} | @{A[3]} | @{v[2]} |
              | 4 | @{v[2]} | @{A[4]} | @{v[3]} |
              | 5 | @{v[3]} | @{A[5]} | @{v[4]} |
          - title: Add the new values
            text: |
              The sum is updated after either branch.
              $$@{v[1]} + @{v[2]} + @{v[3]} + @{v[4]} = @{sum(v)}$$
        takeaway: When a loop writes into the array that it reads, trace with the updated values.
      - id: count-recursive-calls
        title: How many calls a recursion makes
        skill: 2
        kind: chain
        variants:
          - {n: 11}
          - {n: 13}
          - {n: 14}
        let:
          a: floor(n / 2)
          b: floor(n / 4)
          cb: 2 + mod(b, 2)
          ca: 1 + (1 + mod(a, 2)) * cb
          cn: 1 + (1 + mod(n, 2)) * ca
        prompt: |
          In this pseudocode, `div` is integer division and no results are saved between calls. How many times is `g` called in evaluating `g(@{n})`, counting that first call?

          ```text
          function g(n)
            if n <= 1 then return 1
            h = n div 2
            if n mod 2 == 0 then
              return 2 * g(h)
            return g(h) + g(h) + 1
          ```
        choice:
          show: '@{it}'
          right: {value: cn}
          wrong:
            - value: '4'
              why: That counts each different argument once, but `g(h) + g(h)` does all the work twice.
            - value: '15'
              why: That makes two calls at every level. For an even argument, `2 * g(h)` makes only one.
            - value: cn - 1
              why: That counts only the calls that `g` makes of itself and omits the first one.
        run:
          python: |
            calls = 0
            def g(n):
                global calls
                calls += 1
                if n <= 1:
                    return 1
                h = n // 2
                return 2 * g(h) if n % 2 == 0 else g(h) + g(h) + 1
            g(@{n})
            print(calls)
        steps:
          - title: List the arguments that occur
            text: |
              Halving and rounding down gives @{n}, @{a}, @{b} and 1.
          - title: Write a rule for the number of calls
            text: |
              Let $C(n)$ count a call and all that it causes, so $C(1) = 1$. An even argument makes one inner call, giving $1 + C(h)$. An odd one makes two, giving $1 + 2C(h)$.
          - title: Work up from the base case
            text: |
              Use each argument's own parity.
              $$\begin{aligned} C(@{b}) &= 1 + @{1 + mod(b, 2)} \times 1 = @{cb} \\ C(@{a}) &= 1 + @{1 + mod(a, 2)} \times @{cb} = @{ca} \\ C(@{n}) &= 1 + @{1 + mod(n, 2)} \times @{ca} = @{cn} \end{aligned}$$
        takeaway: Writing the same recursive call twice repeats everything beneath it.
  - id: structures-and-searching
    title: Data Structures, Sorting and Searching
    cards:
      - title: Stacks, queues and graphs
        text: |
          A **stack** removes its newest item, and a **queue** its oldest. To evaluate postfix, push each number. At an operator, pop the right operand, then the left, and push the result. So `9 4 - 2 *` gives 10.

          **Breadth-first search** uses a queue, so it visits all of a vertex's neighbors before going farther. **Depth-first search** uses a stack or recursion. It follows one path until it is stuck, then backs up to the latest vertex that still has an unvisited neighbor.
      - title: Binary search trees
        text: |
          To insert a key, start at the root. Go left if the key is smaller and right if it is larger, until you reach an empty place. Inserting 5, 2, 8 and 4 builds the tree below.

          **Preorder** visits a node, its left subtree and then its right: 5, 2, 4, 8. **Inorder** puts the node between its subtrees, which sorts the keys. **Postorder** puts the node after both: 4, 2, 8, 5.
        figures:
          - alt: The root 5 has the left child 2 and the right child 8. The node 2 has the right child 4.
            graph: |
              graph {
                tree=binary
                5 -- 2; 5 -- 8; 2 -- 4 [side=right]
              }
      - title: Searching and sorting
        text: |
          **Binary search** compares the target with the middle of a sorted range, then discards that element and the half that cannot hold the target. A **hash table** computes a key's slot. With linear probing, it tries the following slots in turn, wrapping around, until it finds the key or an empty slot.

          A pass of **bubble sort** swaps each out-of-order pair of neighbors, so 3, 1, 2 becomes 1, 2, 3 after two swaps. **Insertion sort** moves each new element left until it meets one that is not larger, or reaches the front.
    problems:
      - id: postfix-on-a-stack
        title: Evaluating a postfix expression
        skill: 3
        variants:
          - {a: 30, b: 9, c: 5, d: 6, f: 3}
          - {a: 17, b: 8, c: 2, d: 4, f: 2}
          - {a: 25, b: 7, c: 4, d: 8, f: 4}
        let:
          p: (b - c) * d
        prompt: |
          A stack machine evaluates this postfix (reverse Polish) expression from left to right. What value is left on the stack?

          ```text
          @{a} @{b} @{c} - @{d} * @{f} / -
          ```
        number:
          answer: a - p / f
          slips:
            - value: p / f - a
              why: That reverses the last subtraction. The value popped first is the right operand.
            - value: a + p / f
              why: That works out the first subtraction as $@{c} - @{b}$. The deeper value is the left operand.
        run:
          python: |
            st = []
            for t in "@{a} @{b} @{c} - @{d} * @{f} / -".split():
                if t.isdigit():
                    st.append(int(t))
                else:
                    y, x = st.pop(), st.pop()
                    st.append(x - y if t == "-" else x * y if t == "*" else x // y)
            print(st[0])
        steps:
          - title: Push numbers until the first operator
            text: |
              The minus sign takes only the top two, giving $@{b} - @{c} = @{b - c}$. The @{a} waits underneath.
          - title: Apply the next two operators
            text: |
              Each combines the running result with the number just pushed: $@{b - c} \times @{d} = @{p}$, and then $@{p}/@{f} = @{p / f}$.
          - title: Use the value at the bottom
            text: |
              The stack now holds @{a} below @{p / f}, and the deeper value is the left operand.
              $$@{a} - @{p / f} = @{a - p / f}$$
        takeaway: A postfix operator takes the top of the stack as its right operand.
      - id: breadth-first-order
        title: Order of a breadth-first search
        skill: 3
        prompt: |
          A breadth-first search of this graph starts at A. Each vertex's undiscovered neighbors join the queue in alphabetical order. Put the other vertices in the order in which they are visited.
        figures:
          - alt: The edges are AC, AE, CF, CE, EB, FD and BD.
            graph: |
              graph {
                layout=neato; node [shape=circle]
                A [pos="0,0!"]; E [pos="0.9,0.5!"]; C [pos="0.9,-0.5!"]
                B [pos="1.9,0.5!"]; F [pos="1.9,-0.5!"]; D [pos="2.8,0!"]
                A -- C -- F -- D -- B -- E -- A; C -- E
              }
        order:
          - text: Vertex C
            why: It is alphabetically the earlier of A's two neighbors.
          - text: Vertex E
            why: It joined the queue with C, ahead of anything that C discovers.
          - text: Vertex F
            why: C discovered it before E had its turn.
          - text: Vertex B
            why: E discovered it when F was already waiting.
          - text: Vertex D
            why: It is the only vertex three edges from A.
        run:
          python: |
            edges = "AC AE CF CE EB FD BD".split()
            q = ["A"]
            for v in q:
                q += sorted(w for e in edges if v in e for w in e if w not in q)
            for v in q[1:]:
                print("Vertex", v)
        steps:
          - title: Queue the neighbors of the start
            text: |
              A touches C and E, so the queue begins as C, E.
          - title: Serve the queue from its front
            text: |
              Visiting C adds F behind E. Visiting E then adds B behind F. The alphabet orders only one vertex's neighbors, not the whole queue.
          - title: Finish the remaining vertices
            text: |
              Visiting F adds D behind B. The order after A is C, E, F, B, D.
        takeaway: Breadth-first search visits vertices in the order in which they were discovered.
      - id: binary-search-probes
        title: Elements examined by a binary search
        skill: 4
        prompt: |
          An array with the indices 0 to 9 holds

          `3 8 14 21 27 35 42 50 63 71`

          A binary search for 45 starts with `lo = 0` and `hi = 9`. While `lo <= hi`, it examines the index `mid`, which is their average rounded down. It then sets either `lo = mid + 1` or `hi = mid - 1`. Which values does it examine, in order?
        choice:
          right: 27, 50, 35, 42
          wrong:
            - text: 35, 63, 50, 42
              why: That rounds each midpoint up, starting at index 5 instead of 4.
            - text: 27, 50, 42
              why: That jumps to the nearer value. With indices 5 and 6 left, the midpoint rounds down to 5.
            - text: 27, 50, 35
              why: That stops when `lo` equals `hi`, but one element is then still to be examined.
        run:
          python: |
            A = [3, 8, 14, 21, 27, 35, 42, 50, 63, 71]
            lo, hi, seen = 0, 9, []
            while lo <= hi:
                mid = (lo + hi) // 2
                seen.append(A[mid])
                if A[mid] < 45:
                    lo = mid + 1
                else:
                    hi = mid - 1
            print(*seen, sep=", ")
        steps:
          - title: Examine the middle of the whole array
            text: |
              The average of 0 and 9 rounds down to 4, where the value is 27. That is below 45, so `lo` becomes 5.
          - title: Keep halving the range
            text: |
              A value above 45 lowers `hi`, and one below it raises `lo`.

              | `lo` | `hi` | `mid` | Value |
              |---|---|---|---|
              | 5 | 9 | 7 | 50 |
              | 5 | 6 | 5 | 35 |
              | 6 | 6 | 6 | 42 |
          - title: See why the search ends
            text: |
              After 42, `lo` is 7 and `hi` is 6. The range is empty, so 45 is absent.
        takeaway: An unsuccessful binary search continues until its two limits cross.
      - id: insertion-sort-comparisons
        title: Comparisons made by insertion sort
        skill: 4
        kind: chain
        variants:
          - {A: [5, 2, 8, 6, 1, 9]}
          - {A: [4, 9, 3, 7, 8, 12]}
          - {A: [6, 8, 7, 3, 9, 4]}
        let:
          sh: map(2:6, g(j) = countOf(f(k) = A[k] > A[j], 1, j - 1))
          cp: map(1:5, h(j) = min(sh[j] + 1, j))
        prompt: |
          Insertion sort puts the list @{A} into ascending order. Each element is compared with those on its left, nearest first, until a smaller one is found or none remain. How many comparisons between elements are made in all?
        choice:
          show: '@{it}'
          right: {value: sum(cp)}
          wrong:
            - value: sum(sh)
              why: That counts the shifts. The comparison that stops an element counts too, though nothing moves.
            - value: sum(sh) + 5
              why: That adds a stopping comparison for every element, but one that reaches the front has nothing left to compare with.
            - value: '15'
              why: That compares every pair, which insertion sort does only in its worst case.
        run:
          python: |
            A, n = @{A}, 0
            for i in range(1, 6):
                while i > 0:
                    n += 1
                    if A[i - 1] < A[i]:
                        break
                    A[i - 1], A[i] = A[i], A[i - 1]
                    i -= 1
            print(n)
        steps:
          - title: Relate comparisons to moves
            text: |
              The part on an element's left is already sorted. The element is compared with each larger one there, and then with one smaller one, unless it has reached the front.
          - title: Insert each element in turn
            text: |
              The first element needs no work.

              | Element | Larger on left | Compared |
              |---|---|---|
              | @{A[2]} | @{sh[1]} | @{cp[1]} |
              | @{A[3]} | @{sh[2]} | @{cp[2]} |
              | @{A[4]} | @{sh[3]} | @{cp[3]} |
              | @{A[5]} | @{sh[4]} | @{cp[4]} |
              | @{A[6]} | @{sh[5]} | @{cp[5]} |
          - title: Total the last column
            text: |
              The result must lie between 5, for a sorted list, and 15, for a reversed one.
              $$@{cp[1]} + @{cp[2]} + @{cp[3]} + @{cp[4]} + @{cp[5]} = @{sum(cp)}$$
        takeaway: Insertion sort's work depends on how far each element is from its place.
      - id: linear-probing-miss
        title: A failed search in a hash table
        skill: 4
        kind: chain
        variants:
          - {x: 53}
          - {x: 65}
          - {x: 77}
        let:
          h: mod(x, 11)
          n: mod(4 - h, 11) + 1
        prompt: |
          A hash table has slots 0 to 10. It uses the hash `key mod 11`, and linear probing that wraps around. The keys 20, 32, 42, 13, 22 and 31 are inserted, in that order, into the empty table. How many slots does a search for @{x} then examine, including the one that ends the search?
        choice:
          show: '@{it}'
          right: {value: n}
          wrong:
            - value: n - 1
              why: That counts only the occupied slots. The search must also examine the empty one to know that it can stop.
            - value: '1'
              why: That gives up on finding a different key in slot @{h}, but a collision could have pushed @{x} farther along.
            - value: '11'
              why: That searches the whole table. An empty slot already proves that the key is absent.
        run:
          python: |
            T = [None] * 11
            for k in [20, 32, 42, 13, 22, 31]:
                i = k % 11
                while T[i] is not None:
                    i = (i + 1) % 11
                T[i] = k
            i, n = @{x} % 11, 1
            while T[i] is not None:
                i, n = (i + 1) % 11, n + 1
            print(n)
        steps:
          - title: Insert the keys in order
            text: |
              A key whose slot is taken moves to the next free one, going from slot 10 to slot 0.

              | Key | Hash | Stored in |
              |---|---|---|
              | 20 | 9 | 9 |
              | 32 | 10 | 10 |
              | 42 | 9 | 0 |
              | 13 | 2 | 2 |
              | 22 | 0 | 1 |
              | 31 | 9 | 3 |
          - title: Find where the search starts
            text: |
              Dividing @{x} by 11 leaves @{h}. That slot is in an unbroken run of full slots: 9, 10, 0, 1, 2, 3.
          - title: Probe until a slot is empty
            text: |
              From slot @{h} through slot 3, the search meets @{n - 1} other keys. Slot 4 is empty and ends it, which makes @{n} slots.
        takeaway: With linear probing, a failed search runs to the end of the cluster in which it lands.
      - id: postorder-from-preorder
        title: One traversal from another
        skill: 3
        kind: chain
        variants:
          - {a: 12, b: 25, c: 31, d: 38, f: 44, g: 57, h: 69}
          - {a: 5, b: 14, c: 18, d: 23, f: 30, g: 41, h: 52}
        prompt: |
          The preorder traversal of a binary search tree is

          `@{f} @{b} @{a} @{d} @{c} @{h} @{g}`

          What is its postorder traversal?
        choice:
          right: '`@{a} @{c} @{d} @{b} @{g} @{h} @{f}`'
          wrong:
            - text: '`@{g} @{h} @{c} @{d} @{a} @{b} @{f}`'
              why: That reverses the preorder, which puts right subtrees before left ones.
            - text: '`@{c} @{a} @{d} @{g} @{b} @{h} @{f}`'
              why: That lists the tree level by level from the bottom. Postorder finishes the whole left subtree before entering the right.
            - text: '`@{a} @{b} @{c} @{d} @{g} @{h} @{f}`'
              why: That moves only the root to the end and leaves each subtree in sorted order. Every node must follow its own children.
        run:
          python: |
            def post(p):
                if not p:
                    return []
                return post([k for k in p if k < p[0]]) + post([k for k in p if k > p[0]]) + p[:1]
            print(*post([@{f}, @{b}, @{a}, @{d}, @{c}, @{h}, @{g}]))
        steps:
          - title: Split the keys at the root
            text: |
              Preorder begins with the root, @{f}. In a search tree, the four smaller keys form its left subtree and the two larger ones its right.
          - title: Rebuild each subtree the same way
            text: |
              On the left, @{b} comes first, with @{a} below it on one side, and @{d} and then @{c} on the other. On the right, @{g} is the left child of @{h}.
            figures:
              - alt: The root @{f} has the children @{b} and @{h}. The node @{b} has the children @{a} and @{d}. The left child of @{d} is @{c}, and the left child of @{h} is @{g}.
                graph: |
                  graph {
                    tree=binary
                    @{f} -- @{b}; @{f} -- @{h}; @{b} -- @{a}; @{b} -- @{d}; @{d} -- @{c}; @{h} -- @{g}
                  }
          - title: List each node after its subtrees
            text: |
              The left subtree gives @{a}, @{c}, @{d}, @{b}. The right gives @{g}, @{h}. The root, @{f}, comes last.
        takeaway: A search tree's preorder fixes its shape, because the keys' sizes say which side each one is on.
  - id: complexity-and-testing
    title: Complexity and Testing
    cards:
      - title: Counting the work
        text: |
          Big-O keeps the fastest-growing term and drops constant factors. In order of increasing cost, the common rates are $\log n$, $\sqrt n$, $n$, $n\log n$, $n^2$ and $2^n$. Binary search is $O(\log n)$, merge sort $O(n\log n)$ and insertion sort $O(n^2)$.

          A counter that adds a constant makes about $n$ passes, and one that doubles makes about $\log_2 n$. Nested loops multiply when their limits are independent. If the inner limit depends on the outer counter, **add up** the passes instead: $1 + 2 + \cdots + n$ is about $n^2/2$.

          To scale a measured time, use a ratio. A quadratic algorithm that takes 2 s needs 18 s for three times the data.
      - title: Counting recursive work
        text: |
          For a recursive algorithm, total the work on each **level** of calls, then add the levels. Dividing the input by a constant at each call gives about $\log n$ levels.

          If the work shrinks by a constant factor from level to level, the top level sets the growth rate. If it grows by a constant factor, the bottom level does. If it stays the same, multiply by the number of levels.

          A procedure that does $n$ operations and then makes three calls of size $n/3$ does $n$ operations on every level, so it is $O(n\log n)$.
      - title: Levels of testing
        text: |
          **Unit** testing checks one routine alone, with stubs standing in for whatever it calls. **Integration** testing checks that units work together across their interfaces. **System** testing checks the complete product against its specification. **Acceptance** testing lets the customer decide whether it meets their needs.

          **Regression** testing repeats earlier tests, at any level, after a change. A fault is cheapest to find at the lowest level that can reveal it.
      - title: Choosing test cases
        text: |
          **Statement coverage** runs every line. **Branch coverage** makes every decision come out both true and false, even one that has no `else`. Trace each test, since an early assignment can change a later decision.

          A test exposes a fault only if the program's result **differs** from the specified one. Faults gather at boundaries, so test on each limit and just beside it. If `age > 18` is written where `age >= 18` was meant, only the input 18 shows the mistake.
    problems:
      - id: lowest-test-level
        title: The first test level that can find a fault
        skill: 6
        variants:
          - {key: integ, fault: 'A sensor driver returns pressure in kilopascals, as its own specification says. The alarm module that calls it expects pounds per square inch, as its own specification says.', where: 'Each module does just what its own specification asks, so each passes when tested alone.', level: 'The mismatch appears as soon as the real driver feeds the real alarm module, which is integration testing.'}
          - {key: unit, fault: 'A routine is specified to average all the readings in an array, but its loop skips the last one. Three other modules rely on its result.', where: 'The routine breaks its own specification, whatever the modules that call it may do.', level: 'Calling it alone with a known array shows the wrong average, which is unit testing.'}
          - {key: acc, fault: 'A finished control panel meets every written requirement. However, the requirements never mentioned that its operators wear thick gloves, with which they cannot work it.', where: 'The product agrees with its specification, so no test derived from that specification will fail.', level: 'Only a trial by the real users, against their real needs, reveals the gap. That is acceptance testing.'}
        prompt: |
          @{fault} What is the earliest level of testing that should be expected to reveal this?
        choice:
          pick: key
          shuffle: false
          options:
            - id: unit
              text: Unit testing
              why: A unit test compares one module with its own specification, and here every module meets that.
            - id: integ
              text: Integration testing
              why: That looks for disagreements between modules, and this fault does not lie in an interface.
            - id: sys
              text: System testing
              why: '@{key == "acc" ? "That checks the product against the written requirements, all of which it meets." : "That might show a symptom, but the fault can be found well before the whole product is assembled."}'
            - id: acc
              text: Acceptance testing
              why: That is the last level, and the developers can find this fault without the customer.
        steps:
          - title: Ask which specification, if any, is broken
            text: |
              @{where}
          - title: Find the smallest test that would fail
            text: |
              @{level}
          - title: See what the neighboring level would show
            text: |
              @{key == "unit" ? "An integration test might also fail, but later, and with four modules to suspect instead of one." : key == "integ" ? "A unit test of the alarm module would use a stub written to that module's own specification, so it would pass." : "A system test would go through the written requirements one by one, and find every one met."}
        takeaway: Unit tests find faults within modules, integration tests between them, and acceptance tests in the requirements.
      - id: scale-a-sort
        title: Scaling up a measured run time
        skill: 5
        variants:
          - {t: 20, a: 4, b: 6}
          - {t: 3, a: 3, b: 6}
          - {t: 150, a: 5, b: 7}
        let:
          k: 10^(b - a)
        prompt: |
          A merge sort takes @{t} ms for $10^@{a}$ records. Assume that its time is exactly proportional to its worst-case growth rate. How many **seconds** does it take for $10^@{b}$ records?
        number:
          answer: t * k * b / a / 1000
          decimals: 1
          unit: s
          slips:
            - value: t * k / 1000
              why: That scales the time linearly and leaves out the growth of the logarithm.
            - value: t * k^2 / 1000
              why: That treats merge sort as quadratic. Even its worst case is $n\log n$.
        verify: near(answer * 1000 / (10^b * log2(10^b)), t / (10^a * log2(10^a)))
        steps:
          - title: Recall how the work grows
            text: |
              Merge sort halves the list about $\log_2 n$ times, and merges all $n$ records at each level. Its time is proportional to $n\log n$.
          - title: Find the ratio between the two sizes
            text: |
              The base of the logarithm cancels in a ratio, so use base 10.
              $$\frac{10^@{b} \times @{b}}{10^@{a} \times @{a}} = @{k * b / a}$$
          - title: Scale the measured time
            text: |
              The unknown constant is the same for both runs.
              $$(@{k * b / a})(@{t / 1000}\ \text{s}) = @{t * k * b / a / 1000}\ \text{s}$$
        takeaway: To predict a run time, multiply a measured one by the ratio of the growth function at the two sizes.
      - id: test-that-exposes-fault
        title: A test that exposes a boundary fault
        skill: 6
        kind: chain
        variants:
          - {T: 80, I: 30, H: 100}
          - {T: 60, I: 15, H: 90}
          - {T: 70, I: 40, H: 120}
        prompt: |
          A relay must trip when the temperature `t` is at least @{H}. It must also trip when `t` is at least @{T} and the current `c` is more than @{I}. Otherwise it must not trip. This code is meant to do that.

          ```text
          trip = false
          if t > @{T} and c > @{I} then
            trip = true
          if t >= @{H} then
            trip = true
          ```

          Which test case reveals a fault?
        choice:
          show: '`t = @{it[1]}`, `c = @{it[2]}`'
          right: {value: '[T, I + 1]'}
          wrong:
            - value: '[T, I]'
              why: That sits on both boundaries, but the current alone rules out a trip, which hides the faulty temperature test.
            - value: '[T + 1, I + 1]'
              why: That is just inside both limits, where the code and the requirement both trip.
            - value: '[H, I]'
              why: That tests the upper temperature limit, which the code handles correctly.
        verify: t = answer[1]; c = answer[2]; (t >= H or (t >= T and c > I)) != (t >= H or (t > T and c > I))
        steps:
          - title: Compare each condition with the requirement
            text: |
              "More than @{I}" and "at least @{H}" are coded correctly. "At least @{T}" should be `t >= @{T}`, but the code has `t > @{T}`.
          - title: Find the input at which the two differ
            text: |
              They disagree only when `t` is exactly @{T}.
          - title: Let the difference reach the output
            text: |
              The faulty test is joined by `and` to the current test, so that one must be true. With `c = @{I + 1}`, the relay should trip and the code does not.
        takeaway: To test one boundary, set the other conditions so that this boundary alone decides the result.
      - id: recursion-growth-rate
        title: Growth rate of a recursive procedure
        skill: 5
        kind: chain
        variants:
          - {k: 2, key: nlog}
          - {k: 4, key: sq}
          - {k: 1, key: lin}
        prompt: |
          The operation `work()` takes constant time, and `div` is integer division. Which is the tightest bound on the running time of `solve(n)`?

          ```text
          procedure solve(n)
            if n <= 1 then return
            for i = 1 to n
              work()
            for j = 1 to @{k}
              solve(n div 2)
          ```
        choice:
          pick: key
          shuffle: false
          options:
            - id: lg
              text: $O(\log n)$
              why: That is only the depth of the recursion. The first call alone does $n$ operations.
            - id: lin
              text: $O(n)$
              why: That needs the work to shrink from level to level, but @{k} calls of half the size do at least as much as their parent.
            - id: nlog
              text: $O(n\log n)$
              why: That needs equal work on every level, which happens only with exactly two half-size calls.
            - id: sq
              text: $O(n^2)$
              why: That treats the two loops as nested, or the depth as $n$. Halving gives only about $\log_2 n$ levels, and none does more than $n$ operations.
        run:
          python: |
            def cost(n):
                return 0 if n <= 1 else n + @{k} * cost(n // 2)
            r = cost(2 ** 21) / cost(2 ** 20)
            print("sq" if r > 3.9 else "nlog" if r > 2.05 else "lin" if r > 1.9 else "lg")
        steps:
          - title: Find the depth of the recursion
            text: |
              The argument halves at each level, so there are about $\log_2 n$ levels.
          - title: Find the work on each level
            text: |
              The top call does $n$ operations. Each call makes @{plural(k, "call")} of half its size, so each level does @{k == 1 ? "half as much as" : k == 2 ? "just as much as" : "twice as much as"} the one above.
          - title: Add the levels
            text: |
              @{k == 1 ? "A series that keeps halving sums to less than twice its first term, so the total is linear." : k == 2 ? "The levels are equal, so the total is the work of one level times the logarithmic number of levels." : "A series that keeps doubling is dominated by its last term. Doubling once for each halving of the input multiplies the top level by about the input size, so the total is quadratic."} For $n = 16$, the four levels give
              $$16 + @{8 * k} + @{4 * k^2} + @{2 * k^3} = @{16 + 8 * k + 4 * k^2 + 2 * k^3}$$
        takeaway: For a recursive algorithm, see whether the work per level shrinks, stays level or grows.
      - id: branch-coverage-pair
        title: Two tests that cover every branch
        skill: 6
        kind: chain
        variants:
          - {a: 10, b: 8}
          - {a: 20, b: 15}
          - {a: 12, b: 9}
        prompt: |
          Which pair of test inputs `(x, y)` achieves full **branch** coverage of this function?

          ```text
          function adjust(x, y)
            if x > @{a} then
              y = y - x
            if y < @{b} then
              y = 0
            return y
          ```
        choice:
          show: '`(@{it[1]}, @{it[2]})` and `(@{it[3]}, @{it[4]})`'
          right: {value: '[a + 2, a + b, a, b]'}
          wrong:
            - value: '[a + 2, a + b, a - 3, b - 1]'
              why: The input `y = @{a + b}` looks large, but it falls to @{b - 2} before it is tested. The second decision is true both times.
            - value: '[a, b - 1, a - 3, a + b]'
              why: Since `@{a} > @{a}` is false, neither test makes the first decision true.
            - value: '[a + 2, b, a + 1, a + b + 5]'
              why: That runs every statement, but neither test makes the first decision false.
        verify: 'low(x, y) = (x > a ? y - x : y) < b; ((answer[1] > a) xor (answer[3] > a)) and (low(answer[1], answer[2]) xor low(answer[3], answer[4]))'
        steps:
          - title: List the outcomes that must occur
            text: |
              Each of the two decisions must be true once and false once. With only two tests, they must disagree at both decisions.
          - title: Trace a test that enters the first block
            text: |
              For `(@{a + 2}, @{a + b})`, the first decision is true, and `y` becomes $@{a + b} - @{a + 2} = @{b - 2}$. That is below @{b}, so the second is true as well.
          - title: Find a partner that fails both decisions
            text: |
              It needs `x` no more than @{a}, and an unchanged `y` of at least @{b}. The input `(@{a}, @{b})` meets both conditions.
        takeaway: Branch coverage needs the false outcome of every decision too, judged with the values that reach it.
      - id: dependent-loop-growth
        title: Growth rate of nested loops
        skill: 5
        kind: chain
        variants:
          - {lim: i, key: lin, inner: 'The inner loop makes as many passes as the current value of the outer counter, so its cost changes from pass to pass.', total: 'The passes form a doubling series, whose sum is less than twice its last term. That term is below the input size, so the total is linear.', c: [1, 2, 4, 8]}
          - {lim: n - i, key: nlog, inner: 'The number of inner passes is the input size less the outer counter. That is at least half the input size on every outer pass but the last.', total: 'A logarithmic number of passes, each of linear cost, multiply together.', c: [15, 14, 12, 8]}
          - {lim: i * i, key: sq, inner: 'The number of inner passes is the square of the outer counter, so it quadruples each time.', total: 'A series that quadruples is dominated by its last term. The last counter is at least half the input size, so its square makes the total quadratic.', c: [1, 4, 16, 64]}
        prompt: |
          Which is the tightest bound on the running time of this pseudocode, as a function of `n`?

          ```text
          s = 0
          i = 1
          while i < n
            for j = 1 to @{lim}
              s = s + 1
            i = 2 * i
          ```
        choice:
          pick: key
          shuffle: false
          options:
            - id: lin
              text: $O(n)$
              why: That would hold if the inner limit were `i`, giving a doubling series. With `@{lim}`, the passes add up to more.
            - id: nlog
              text: $O(n\log n)$
              why: That charges about $n$ operations to every outer pass, but the inner limit `@{lim}` is far from $n$ on most of them.
            - id: sq
              text: $O(n^2)$
              why: That assumes that two nested loops must be quadratic, but the outer counter doubles instead of stepping by one.
            - id: sqlog
              text: $O(n^2\log n)$
              why: That charges about $n^2$ operations to every outer pass, and most passes do far fewer.
        run:
          python: |
            def cost(n):
                s, i = 0, 1
                while i < n:
                    s += @{lim}
                    i = 2 * i
                return s
            r = cost(2 ** 21) / cost(2 ** 20)
            print("sqlog" if r > 4.1 else "sq" if r > 3.9 else "nlog" if r > 2.05 else "lin")
        steps:
          - title: List the values of the outer counter
            text: |
              It runs 1, 2, 4, 8 and so on while it is below $n$, which makes about $\log_2 n$ passes.
          - title: Find the cost of each outer pass
            text: |
              @{inner} For $n = 16$, the costs are
              $$@{c[1]} + @{c[2]} + @{c[3]} + @{c[4]} = @{sum(c)}$$
          - title: See how that sum grows
            text: |
              @{total}
        takeaway: When an inner limit depends on the outer counter, add up the passes instead of multiplying the limits.
