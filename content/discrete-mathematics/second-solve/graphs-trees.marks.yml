agreed:
  - edges-from-degrees.2
  - possible-degrees.1
  - add-one-edge.1
  - euler-or-hamilton.1
  - fewest-strokes.3
  - regions-from-degrees.3
  - separate-pieces.1
  - most-edges-without-short-cycles.3
  - color-a-wheel.1
  - exam-slots.1
  - trees-in-a-forest.2
  - leaves-from-degrees.1
  - prim-order.1
  - kruskal-total.3
  - new-link-saving.3
disagreed: []
flagged:
  - question: prim-order.1
    finding: new-link-saving uses the same graph and lists its tree edges in exactly
      this order, which gives the answer away
    resolution: From A the tree was a single path that forced the order, so the problem now starts from B, whose different order is confirmed by a program rather than by the blind answer.
