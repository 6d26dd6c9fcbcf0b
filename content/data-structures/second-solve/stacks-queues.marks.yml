agreed:
  - pop-and-peek.1
  - how-the-check-ends.1
  - counters-in-place-of-a-stack.1
  - impossible-pop-order.1
  - room-for-a-pop-order.3
  - evaluate-postfix.3
  - both-ends-of-a-deque.1
  - write-postfix.1
  - taking-turns.1
  - queue-through-a-stack.1
  - slot-of-the-newest.2
  - room-left-in-the-ring.3
  - two-stack-operation-count.3
  - transfer-at-every-dequeue.1
  - growing-a-wrapped-buffer.1
disagreed: []
flagged: []
