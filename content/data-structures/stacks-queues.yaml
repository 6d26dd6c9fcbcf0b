skills:
  - Follow a stack through pushes and pops
  - Check brackets for balance with a stack
  - Evaluate and write postfix expressions
  - Follow a queue or deque through additions and removals
  - Work out indexes and sizes in a circular buffer
  - Trace and cost a queue made from two stacks
lessons:
  - id: stacks-and-brackets
    title: Stacks and Brackets
    cards:
      - title: Last in, first out
        text: |
          A **stack** is open at one end, its **top**. **Push** adds an item there, **pop** removes and returns the top item, and **peek** reads it without removing it. An item cannot leave until everything above it has left.

          A Python list works as a stack with its top at the right.

          ```python
          s = [4]
          s.append(9)  # push: [4, 9]
          s[-1]        # peek: 9
          s.pop()      # 9, leaving [4]
          ```
      - title: A stack remembers what is still open
        text: |
          Brackets are **balanced** when each closer matches the most recent opener that is still open, and none is left open. Scan from left to right.

          - Push each opening bracket.
          - At a closing bracket, reject if the stack is empty. Otherwise pop, and reject if the two are of different kinds.
          - At the end, accept only if the stack is empty.

          For `[()]`, the stack holds `[`, then `[(`, then `[`, then nothing, so the string is accepted.
    problems:
      - id: pop-and-peek
        title: A pop, a peek and two pushes
        skill: 1
        variants:
          - {a: 3, b: 8, c: 5}
          - {a: 7, b: 2, c: 6}
        prompt: |
          The list `s` is used as a stack. What does this code print?

          ```python
          s = [@{a}, @{b}, @{c}]
          x = s.pop()
          y = s[-1]
          s.append(x)
          s.append(y)
          print(s)
          ```
        choice:
          right: '`[@{a}, @{b}, @{c}, @{b}]`'
          wrong:
            - text: '`[@{a}, @{c}, @{b}]`'
              why: That has the peek remove the @{b}. `s[-1]` only reads the top.
            - text: '`[@{a}, @{b}, @{c}, @{c}]`'
              why: That peeks at the original top. The @{c} has been popped by then, so the @{b} is on top.
            - text: '`[@{b}, @{c}, @{a}, @{c}]`'
              why: That pops the oldest item, as a queue would. A stack gives up its newest item.
        run:
          python: prompt
        steps:
          - title: Find the top and remove it
            text: |
              The top is the right end, so `x` receives @{c} and the stack becomes `[@{a}, @{b}]`.
          - title: Peek at what has been uncovered
            text: |
              `y` receives @{b}, which also stays on the stack.
          - title: Push the two saved values
            text: |
              The @{c} goes back on, and a second @{b} goes above it, giving `[@{a}, @{b}, @{c}, @{b}]`.
        takeaway: A pop uncovers the item below, while a peek leaves the stack as it was.
      - id: how-the-check-ends
        title: Four runs of a bracket checker
        skill: 2
        prompt: |
          A bracket checker scans from left to right, pushing openers and popping one for each closer. It stops at the first fault. Match each string to the way in which its check ends.
        match:
          - left: '`[()[]]()`'
            right: Accepted
            why: Every closer finds its own kind on top, and nothing is left.
          - left: '`([[]()))`'
            right: Wrong kind on top
            why: The seventh character is a round closer, but a square bracket is on top.
          - left: '`[()])(()`'
            right: Nothing to pop
            why: The first four characters empty the stack, and then a closer arrives.
          - left: '`(([])[()`'
            right: Openers left over
            why: Every closer matches, but two openers are never closed.
        run:
          python: |
            def check(text):
                s = []
                for c in text:
                    if c in "([": s.append(c)
                    elif not s: return "Nothing to pop"
                    elif s.pop() + c not in ("()", "[]"): return "Wrong kind on top"
                return "Openers left over" if s else "Accepted"
            for text in ["[()[]]()", "([[]()))", "[()])(()", "(([])[()"]: print(check(text))
        steps:
          - title: Cancel each closer against the top of the stack
            text: |
              In `[()[]]()`, the two inner pairs cancel, then the outer pair, and then the last pair. The stack ends empty.
          - title: Look at the stack where a closer fails
            text: |
              After `([[]()`, the stack holds `([`, so the next `)` meets the wrong kind. After `[()]`, the stack is empty, so the next `)` has nothing to pop.
          - title: Check the stack when the input runs out
            text: |
              `(([])[()` causes no fault during the scan, but it leaves `([` on the stack.
        takeaway: A bracket check can fail on a mismatch, on an empty stack or on leftovers, and it must test for all three.
      - id: counters-in-place-of-a-stack
        title: Checking brackets with two counters
        skill: 2
        kind: chain
        prompt: |
          To avoid a stack, a checker keeps one counter for round brackets and one for square brackets. An opener adds 1 to its counter, and a closer subtracts 1. It accepts a string if neither counter ever goes negative and both end at 0.

          On which string does it disagree with a correct stack-based checker?
        choice:
          right: '`([()[)]]`'
          wrong:
            - text: '`([()[]])`'
              why: Deep nesting does not confuse the counters. This string is balanced, and both checkers accept it.
            - text: '`[()])[](`'
              why: The totals match, but the round counter goes negative at the fifth character, so both checkers reject it.
            - text: '`[([])(()`'
              why: No counter goes negative, but both end at 1, so both checkers reject it.
        run:
          python: |
            for text in ["([()[)]]", "([()[]])", "[()])[](", "[([])(()"]:
                depth = [[text[:k].count(a) - text[:k].count(b) for k in range(9)] for a, b in ("()", "[]")]
                counters = all(min(d) == 0 == d[-1] for d in depth)
                rest = text
                for _ in text: rest = rest.replace("()", "").replace("[]", "")
                if counters != (rest == ""): print(text)
        steps:
          - title: Work out what the counters forget
            text: |
              They know how many brackets of each kind are open, but not which was opened most recently.
          - title: Describe a fault that needs that information
            text: |
              A surplus closer or opener shows up in a counter. Two pairs that cross do not, because each kind is balanced when it is read alone.
          - title: Find the string with crossing pairs
            text: |
              In `([()[)]]`, the round brackets read `(())` and the square ones read `[[]]`, so the counters accept. A stack rejects the sixth character, a `)` that arrives with `[` on top.
        takeaway: Counting is enough for one kind of bracket, but several kinds need a stack to remember their order.
      - id: impossible-pop-order
        title: An order that a stack cannot produce
        skill: 1
        kind: chain
        variants:
          - {bad: [3, 5, 2, 4, 1], held: '1, 2, 4'}
          - {bad: [2, 5, 3, 4, 1], held: '1, 3, 4'}
        prompt: |
          The numbers 1 to 5 are pushed onto an empty stack in increasing order. Pops may happen at any time between or after the pushes, and each popped number is printed. Which output is **impossible**?
        choice:
          right: '@{bad}'
          wrong:
            - text: 1, 2, 3, 4, 5
              why: A stack need not reverse its input. Popping each number right after its push prints this.
            - text: 2, 4, 3, 5, 1
              why: The 1 can wait at the bottom. Pop once after pushing 2, twice after pushing 4, and twice after pushing 5.
            - text: 3, 2, 5, 4, 1
              why: The stack need not empty before more is pushed. Pop twice after pushing 3, and three times after pushing 5.
        run:
          python: |
            def outputs(k, s, out):
                if len(out) == 5: yield out
                if k <= 5: yield from outputs(k + 1, s + [k], out)
                if s: yield from outputs(k, s[:-1], out + s[-1:])
            possible = list(outputs(1, [], []))
            for o in [@{bad}, [1, 2, 3, 4, 5], [2, 4, 3, 5, 1], [3, 2, 5, 4, 1]]:
                if o not in possible: print(*o, sep=", ")
        steps:
          - title: See how an output forces the operations
            text: |
              To print a number that has not been pushed, you must push up to it and pop. To print one that has been pushed, it must be on top.
          - title: Replay each output until it gets stuck
            text: |
              Three of them run to the end. For @{bad}, printing @{bad[1]} and then 5 leaves @{held} on the stack, from bottom to top.
          - title: Compare the top with the number that is wanted
            text: |
              The output needs @{bad[3]} next, but it lies under the 4. Removing the 4 would print it too early.
        takeaway: Items that are waiting in a stack together can leave only in the reverse of their arrival order.
      - id: room-for-a-pop-order
        title: How tall the stack must get
        skill: 1
        kind: chain
        variants:
          - {out: [2, 1, 5, 7, 6, 4, 8, 3], peaks: '2, 5, 7 and 8', gone: '0, 2, 3 and 6', sizes: '2, 3, 4 and 2', h: 4}
          - {out: [3, 4, 2, 8, 7, 6, 5, 1], peaks: '3, 4 and 8', gone: '0, 1 and 3', sizes: '3, 3 and 5', h: 5}
          - {out: [1, 4, 3, 5, 2, 8, 7, 6], peaks: '1, 4, 5 and 8', gone: '0, 1, 3 and 5', sizes: '1, 3, 2 and 3', h: 3}
        prompt: |
          The numbers 1 to 8 are pushed onto an empty stack in increasing order, with pops mixed in. The pops return @{out}, in that order. What is the greatest number of items on the stack at any moment?
        number:
          answer: h
          slips:
            - value: h - 1
              why: That counts only the items left waiting. A number that is popped at once still takes a place on top of them.
            - value: '8'
              why: That has all eight pushed before any pop, which would return 8 before anything else.
        run:
          python: |
            want, s, most = @{out}, [], 0
            for k in range(1, 9):
                s.append(k)
                most = max(most, len(s))
                while s and s[-1] == want[0]: want.remove(s.pop())
            assert not s
            print(most)
        steps:
          - title: Find the moments at which the stack peaks
            text: |
              It peaks at the end of a run of pushes, just before it returns a number larger than any so far. Those numbers are @{peaks}.
          - title: Count what has come and gone at each peak
            text: |
              When $k$ has just been pushed, $k$ items have entered. The counts already popped at those moments are @{gone}.
          - title: Subtract and take the largest
            text: |
              Pushes minus pops gives sizes of @{sizes}. The greatest is @{h}.
        takeaway: The order of the pops fixes the whole history of a stack, including its greatest size.
  - id: postfix-and-queues
    title: Postfix, Queues and Deques
    cards:
      - title: The operator comes last
        text: |
          In **postfix** notation, an operator follows its two operands, so no parentheses are needed. To evaluate it, push each number. At an operator, pop the **right** operand, then the **left**, and push the result.

          For `8 2 / 5 +`, the stack holds 8 and 2, then 4, then 4 and 5, and finally 9.

          To write postfix, find the operation that is done last. Write its left operand in postfix, then its right operand, and then the operator.
      - title: Queues and deques
        text: |
          A **queue** is first in, first out. **Enqueue** adds at the back, and **dequeue** removes from the front. A **deque**, or double-ended queue, can add and remove at both ends.

          Python's `deque` is written with its front at the left.

          | End | Add | Remove |
          |---|---|---|
          | Front | `appendleft` | `popleft` |
          | Back | `append` | `pop` |

          From 1, 2, calling `append(3)` and then `popleft()` returns 1 and leaves 2, 3. Those two methods alone make a queue.
    problems:
      - id: evaluate-postfix
        title: The value of a postfix expression
        skill: 3
        variants:
          - {a: 20, b: 7, c: 3, d: 2}
          - {a: 9, b: 8, c: 2, d: 4}
          - {a: 30, b: 5, c: 9, d: 3}
        let:
          P: (b - c) * d
        prompt: |
          What is the value of this postfix expression?

          ```
          @{a} @{b} @{c} - @{d} * -
          ```
        number:
          answer: a - P
          slips:
            - value: (c - b) * d - a
              why: That uses the first value popped as the left operand. It was pushed later, so it is the right operand.
            - value: (a - b) * c - d
              why: That slots the operators between the numbers in order. Each operator takes the two values on top of the stack.
        run:
          python: |
            s = []
            for t in "@{a} @{b} @{c} - @{d} * -".split():
                if t.isdigit(): s.append(int(t))
                else:
                    y, x = s.pop(), s.pop()
                    s.append(x - y if t == "-" else x * y)
            print(*s)
        steps:
          - title: Push numbers until an operator arrives
            text: |
              The stack holds @{a}, @{b} and @{c}. The minus sign takes the top two and pushes $@{b} - @{c} = @{b - c}$, while the @{a} waits below.
          - title: Use that result as an operand
            text: |
              The @{d} is pushed, and the star replaces the top two with $@{b - c} \times @{d} = @{P}$.
          - title: Combine the two values that remain
            text: |
              The deeper value is the left operand.
              $$@{a} - @{par(P)} = @{a - P}$$
        takeaway: In postfix evaluation, the first value popped is the right operand.
      - id: both-ends-of-a-deque
        title: Working at both ends
        skill: 4
        variants:
          - {a: 4, b: 7, c: 2, x: 9, y: 5}
          - {a: 6, b: 1, c: 8, x: 3, y: 7}
        prompt: |
          Put the items of `d` in order from front (left) to back (right) after this code runs.

          ```python
          from collections import deque
          d = deque([@{a}, @{b}, @{c}])
          d.append(d.popleft())
          d.appendleft(@{x})
          d.pop()
          d.append(@{y})
          d.appendleft(d.pop())
          ```
        order:
          - text: '`@{y}`'
            why: It joins at the back, but the closing line carries it to the front.
          - text: '`@{x}`'
            why: It was added at the front, ahead of all the original items.
          - text: '`@{b}`'
            why: It led the original items once the @{a} had been moved away.
          - text: '`@{c}`'
            why: Both items that were put behind it were taken off the back again.
        run:
          python: |
            prompt
            print(*d, sep="\n")
        steps:
          - title: Run the inner call before the outer one
            text: |
              `popleft` takes the @{a} from the front, and `append` puts it at the back. That leaves @{b}, @{c}, @{a}.
          - title: Apply the three single operations
            text: |
              The @{x} joins at the front. `pop` discards the @{a} from the back, and the @{y} takes its place, giving @{x}, @{b}, @{c}, @{y}.
          - title: Carry one item around the other way
            text: |
              The last line moves the back item to the front, giving @{y}, @{x}, @{b}, @{c}.
        takeaway: Removing from one end of a deque and adding at the other rotates it by one place.
      - id: write-postfix
        title: Translating a formula into postfix
        skill: 3
        prompt: |
          Which postfix expression computes `a - b / (c + d)`, where the usual precedence rules apply?
        choice:
          right: '`a b c d + / -`'
          wrong:
            - text: '`a b - c d + /`'
              why: That subtracts before dividing, so it computes `(a - b) / (c + d)`.
            - text: '`a b c / - d +`'
              why: That ignores the parentheses, so it computes `a - b / c + d`.
            - text: '`a c d + b / -`'
              why: That moves the sum ahead of `b` because it is done earlier, but this makes it the dividend, as in `(c + d) / b`.
        run:
          python: |
            names = {"a": 50, "b": 24, "c": 2, "d": 4}
            for text in ["a b c d + / -", "a b - c d + /", "a b c / - d +", "a c d + b / -"]:
                s = []
                for t in text.split():
                    if t in names: s.append(names[t])
                    else: s[-2:] = [eval(f"{s[-2]} {t} {s[-1]}")]
                if s == [eval("a - b / (c + d)", dict(names))]: print(text)
        steps:
          - title: Find the operation that is done last
            text: |
              The parentheses and the division both come before the subtraction. So the postfix form is `a`, then all of `b / (c + d)`, then `-`.
          - title: Translate the right operand in the same way
            text: |
              The division has `b` on its left and the sum on its right. The sum is `c d +`, so this part is `b c d + /`.
          - title: Assemble the parts and test them
            text: |
              `a b c d + / -` pushes all four values. It then adds the top two, divides `b` by the sum, and subtracts the quotient from `a`.
        takeaway: Converting to postfix keeps the operands in their order and moves only the operators.
      - id: taking-turns
        title: Jobs that take turns
        skill: 4
        kind: chain
        variants:
          - {q: 3, a: 7, b: 2, c: 10}
          - {q: 4, a: 10, b: 3, c: 13}
          - {q: 5, a: 12, b: 2, c: 16}
        prompt: |
          A printer's queue holds jobs A, B and C, with A at the front. They have @{a}, @{b} and @{c} pages. The printer repeatedly dequeues a job, prints up to @{q} of its pages, and enqueues it again if any remain.

          How many pages have been printed in all at the moment when job A is finished?
        number:
          answer: a + b + 2 * q
          slips:
            - value: a
              why: That puts an unfinished job back at the front. It rejoins at the back and waits for the others.
            - value: a + 3 * q
              why: That gives B a full turn of @{q} pages, but it has only @{b}.
            - value: a + b + c
              why: That is when every job is finished. C still has pages left when A is done.
        run:
          python: |
            from collections import deque
            jobs, printed = deque([("A", @{a}), ("B", @{b}), ("C", @{c})]), 0
            while jobs:
                name, left = jobs.popleft()
                printed += min(left, @{q})
                if left > @{q}: jobs.append((name, left - @{q}))
                elif name == "A": print(printed)
        steps:
          - title: Count the turns that job A needs
            text: |
              Two full turns print @{2 * q} of its @{a} pages, so it finishes in its third turn.
          - title: Follow the queue between those turns
            text: |
              B finishes in one turn and does not rejoin.

              | Job | Pages | Queue afterward |
              |---|---|---|
              | A | @{q} | B, C, A |
              | B | @{b} | C, A |
              | C | @{q} | A, C |
              | A | @{q} | C, A |
              | C | @{q} | A, C |
              | A | @{a - 2 * q} | C |
          - title: Total the pages so far
            text: |
              They are all of A, all of B, and two turns of C.
              $$@{a} + @{b} + 2 \times @{q} = @{a + b + 2 * q}$$
        takeaway: An item that rejoins a queue waits behind everything that is in the queue at that moment.
      - id: queue-through-a-stack
        title: Rearranging a queue with a stack
        skill: 4
        kind: chain
        variants:
          - {A: [1, 2, 3, 4, 5, 6]}
          - {A: [4, 5, 6, 7, 8, 9]}
        prompt: |
          What does this code print?

          ```python
          from collections import deque
          q = deque(@{A})
          s = []
          for _ in range(3):
              s.append(q.popleft())
          while s:
              q.append(s.pop())
              q.append(q.popleft())
          print(list(q))
          ```
        choice:
          right: '`@{A[[3, 4, 2, 5, 1, 6]]}`'
          wrong:
            - text: '`@{A[[1, 4, 2, 5, 3, 6]]}`'
              why: That takes items from `s` in their arrival order. It is a stack, so the @{A[3]} leaves before the others.
            - text: '`@{A[[4, 5, 6, 3, 2, 1]]}`'
              why: That treats `q.append(q.popleft())` as doing nothing. It moves the front item to the back.
            - text: '`@{A[[4, 3, 5, 2, 6, 1]]}`'
              why: That moves the queue's front item before the stack's top item. In each pass, the item from the stack joins earlier.
        run:
          python: prompt
        steps:
          - title: Write out both structures after the for loop
            text: |
              The stack holds @{A[1:3]}, with the @{A[3]} on top. The queue holds @{A[4:6]}.
          - title: Say what one pass of the while loop adds
            text: |
              Two items join the back of the queue: the top of the stack, and then the queue's own front item.
          - title: Repeat until the stack is empty
            text: |
              The first half comes back reversed, woven into the second half.

              | Pass | Queue afterward |
              |---|---|
              | 1 | @{A[[5, 6, 3, 4]]} |
              | 2 | @{A[[6, 3, 4, 2, 5]]} |
              | 3 | @{A[[3, 4, 2, 5, 1, 6]]} |
        takeaway: A trip through a stack reverses a group of items, while a trip through a queue keeps their order.
  - id: building-a-queue
    title: Building a Queue
    cards:
      - title: A circular buffer moves indexes, not items
        text: |
          A **circular buffer** keeps a queue in an array of $N$ slots. A dequeue reads the index `front` and advances it. An enqueue writes at `rear`, the next free slot, and advances that. After $N - 1$, an index wraps to 0.
          $$\text{rear} = (\text{front} + \text{size}) \bmod N$$
          With 6 slots and `front` at 4, three items occupy indexes 4, 5 and 0, so `rear` is 1.

          Equal indexes could mean empty or full. So a buffer either stores its size or always leaves one slot unused.
      - title: Two reversals make a queue
        text: |
          A queue can be made from two stacks. An enqueue pushes onto the **inbox**, and a dequeue pops from the **outbox**. Only when a dequeue finds the outbox empty does it first move **all** the inbox's items across, one at a time.

          Enqueue 1 and 2, and the 2 is on top of the inbox. A dequeue moves the 2 and then the 1, so the oldest item ends on top and is returned.

          One dequeue may be slow, but no item crosses twice, so the amortized cost is constant.
    problems:
      - id: slot-of-the-newest
        title: Where the newest item lands
        skill: 5
        variants:
          - {N: 8, f: 5, s: 4, d: 2, m: 3}
          - {N: 10, f: 7, s: 5, d: 3, m: 4}
          - {N: 12, f: 9, s: 6, d: 4, m: 5}
        let:
          F: mod(f + d, N)
          S: s - d + m
        prompt: |
          A queue is kept in a circular buffer with slots 0 to @{N - 1}, and its indexes advance upward. It holds @{s} items, with the oldest at index @{f}. After @{d} dequeues and then @{m} enqueues, at which index is the newest item?
        number:
          answer: mod(F + S - 1, N)
          slips:
            - value: mod(F + S, N)
              why: That is the next free slot. The newest item is one place before it.
            - value: mod(f + S - 1, N)
              why: That keeps the front at index @{f}, as if dequeues shifted the items. They advance the front index instead.
        run:
          python: |
            from itertools import cycle, islice
            slots = islice(cycle(range(@{N})), @{f}, None)
            used = [next(slots) for _ in range(@{s})][@{d}:]
            used += [next(slots) for _ in range(@{m})]
            print(used[-1])
        steps:
          - title: Advance the front past the dequeued items
            text: |
              No item moves. The front goes forward @{d} slots around the ring, from index @{f} to index @{F}.
          - title: Find the new size
            text: |
              The queue ends with $@{s} - @{d} + @{m} = @{S}$ items, which fit in the @{N} slots.
          - title: Count from the oldest item to the newest
            text: |
              The newest is @{S - 1} places after the oldest, and the remainder handles any wrap.
              $$(@{F} + @{S - 1}) \bmod @{N} = @{mod(F + S - 1, N)}$$
        takeaway: In a circular buffer, find any item by adding its place in the queue to the front index and wrapping.
      - id: room-left-in-the-ring
        title: Room left in a circular buffer
        skill: 5
        variants:
          - {N: 16, f: 11, r: 4}
          - {N: 12, f: 9, r: 5}
          - {N: 20, f: 17, r: 3}
        let:
          S: N - f + r
        prompt: |
          A circular buffer has slots 0 to @{N - 1}, and its indexes advance upward. The oldest item is at `front`, which is @{f}. The next free slot is `rear`, which is @{r}. One slot always stays unused, so that equal indexes can only mean an empty queue.

          How many more items can be enqueued without any dequeue?
        number:
          answer: N - 1 - S
          slips:
            - value: N - S
              why: That fills every slot. Then `rear` would equal `front`, and the queue would look empty.
            - value: N - 1 - (f - r)
              why: That takes the slots from @{r} to @{f - 1} to be the occupied ones. The queue has wrapped, so those are the free ones.
        run:
          python: |
            rear, added = @{r}, 0
            while (rear + 1) % @{N} != @{f}:
                rear, added = (rear + 1) % @{N}, added + 1
            print(added)
        steps:
          - title: Decide which slots are occupied
            text: |
              `rear` is below `front`, so the queue has wrapped. It fills indexes @{f} to @{N - 1} and then 0 to @{r - 1}.
          - title: Count the items
            text: |
              Adding the two stretches gives $@{N - f} + @{r} = @{S}$ items.
          - title: Compare with the usable capacity
            text: |
              With one slot kept free, the buffer holds at most @{N - 1}. There is room for $@{N - 1} - @{S} = @{N - 1 - S}$ more.
        takeaway: When the rear index is below the front index, the slots between them are the empty part of the buffer.
      - id: two-stack-operation-count
        title: The work behind a two-stack queue
        skill: 6
        variants:
          - {a: 4, b: 2, c: 3, d: 3, g: 2}
          - {a: 5, b: 3, c: 4, d: 3, g: 4}
          - {a: 4, b: 2, c: 5, d: 4, g: 3}
        let:
          E: a + c + g
          D: b + d
        prompt: |
          A queue uses two stacks. An enqueue pushes onto the inbox. A dequeue pops from the outbox, but if the outbox is empty, it first pops every item from the inbox and pushes it onto the outbox.

          Starting empty, the queue gets @{a} enqueues, @{b} dequeues, @{c} enqueues, @{d} dequeues and @{g} enqueues. How many stack operations (pushes plus pops) are made?
        number:
          answer: E + D + 2 * (a + c)
          slips:
            - value: E + D + a + c
              why: That counts a transfer as one operation. It is a pop from one stack and a push onto the other.
            - value: 3 * E + D
              why: That transfers the last @{g} items too. No dequeue follows them, so they stay in the inbox.
            - value: E + 3 * D
              why: That transfers only the items that get dequeued. A transfer empties the whole inbox.
        run:
          python: |
            inbox, outbox, count = [], [], 0
            for op in "E" * @{a} + "D" * @{b} + "E" * @{c} + "D" * @{d} + "E" * @{g}:
                count += 1
                if op == "E":
                    inbox.append(0)
                    continue
                if not outbox:
                    while inbox:
                        outbox.append(inbox.pop())
                        count += 2
                outbox.pop()
            print(count)
        steps:
          - title: Find the dequeues that meet an empty outbox
            text: |
              The very first one does, and it moves @{a} items. The second batch of dequeues uses up the @{a - b} still there, and then it moves the @{c} newer items.
          - title: Cost the transfers
            text: |
              Each moved item is popped once and pushed once.
              $$2 \times (@{a} + @{c}) = @{2 * (a + c)}$$
          - title: Add the operations that every call makes
            text: |
              The @{E} enqueues make one push each, and the @{D} dequeues make one pop each.
              $$@{2 * (a + c)} + @{E} + @{D} = @{E + D + 2 * (a + c)}$$
        takeaway: An item in a two-stack queue costs at most four stack operations over its whole stay.
      - id: transfer-at-every-dequeue
        title: A two-stack queue with a missing test
        skill: 6
        kind: chain
        prompt: |
          A faulty queue pushes each new item onto an inbox stack. On **every** dequeue, it pops all the inbox's items onto an outbox stack, even if that is not empty, and then pops the outbox.

          Starting empty, we enqueue P, Q and R, dequeue once, enqueue S and T, dequeue once, enqueue U, and dequeue four times. Put the items in the order in which they are returned.
        order:
          - text: P
            why: The outbox was empty for this transfer, so the oldest item ends on top.
          - text: S
            why: T and S are piled on top of Q, with S uppermost.
          - text: U
            why: It is moved onto T just before the outbox is popped.
          - text: T
            why: With U gone and the inbox empty, it is the top of the outbox.
          - text: Q
            why: It is uncovered only when all the newer items have left.
          - text: R
            why: It has been at the bottom of the outbox since the opening transfer.
        run:
          python: |
            inbox, outbox = [], []
            for op in "PQR-ST-U----":
                if op != "-": inbox.append(op)
                else:
                    while inbox: outbox.append(inbox.pop())
                    print(outbox.pop())
        steps:
          - title: See where a transfer puts its items
            text: |
              A batch is reversed as it crosses, so its oldest item ends on top. But the whole batch lands above any older items that are still in the outbox.
          - title: Trace the three dequeues that move something
            text: |
              The outbox is shown from bottom to top, just before its pop.

              | Batch | Outbox | Returns |
              |---|---|---|
              | P, Q, R | R, Q, P | P |
              | S, T | R, Q, T, S | S |
              | U | R, Q, T, U | U |
          - title: Empty what is left
            text: |
              The remaining pops return T, Q and R. Waiting for the outbox to empty would have stopped S, T and U from overtaking.
        takeaway: A two-stack queue keeps its order only if it refills the outbox when that is empty and at no other time.
      - id: growing-a-wrapped-buffer
        title: Enlarging a circular buffer
        skill: 5
        kind: chain
        variants:
          - {A: [6, 2, 7, 9, 4]}
          - {A: [3, 8, 5, 1, 6]}
        prompt: |
          A full circular buffer holds a queue of five items. This code enlarges its array and then dequeues five times. What does it print?

          ```python
          a = @{A}
          front = 2
          a = a + [None] * 5
          out = []
          for _ in range(5):
              out.append(a[front])
              front = (front + 1) % len(a)
          print(out)
          ```
        choice:
          right: '`[@{A[3]}, @{A[4]}, @{A[5]}, None, None]`'
          wrong:
            - text: '`@{A[[3, 4, 5, 1, 2]]}`'
              why: That is the queue's true order, but it needs the index to wrap after 4. The longer array wraps only after 9.
            - text: '`@{A}`'
              why: That starts reading at index 0. Enlarging the array does not reset `front`.
            - text: '`[@{A[4]}, @{A[5]}, None, None, None]`'
              why: That advances `front` before reading. The oldest item is at `front` itself.
        run:
          python: prompt
        steps:
          - title: Read the queue before the array grows
            text: |
              It runs through indexes 2, 3 and 4 and wraps to 0 and 1. So its order is @{A[[3, 4, 5, 1, 2]]}.
          - title: List the indexes that the loop visits
            text: |
              `len(a)` is now 10, so 4 is followed by 5, not by 0. Indexes 2 to 6 hold @{A[3:5]} and two empty slots.
          - title: Work out what the resize should have done
            text: |
              The @{A[1]} and the @{A[2]} are stranded at the start. Copying the items in queue order into indexes 0 to 4, and setting `front` to 0, would keep them all.
        takeaway: Unwrap a circular buffer when you resize it, because the place where it wraps depends on the array's length.
