agreed:
  - meetings-by-finish-time.1
  - defeat-shortest-first.1
  - meetings-with-turnaround.2
  - first-amount-greedy-misses.1
  - exchange-argument.1
  - best-load-of-spices.3
  - huffman-code-lengths.1
  - huffman-bits-saved.2
  - lightest-load-for-a-target.3
  - count-for-one-bit.3
  - kruskal-edge-order.1
  - prim-vertex-order.1
  - prim-keys-paused.1
  - widest-gap-between-clusters.3
  - tree-after-a-new-edge.3
disagreed: []
flagged: []
