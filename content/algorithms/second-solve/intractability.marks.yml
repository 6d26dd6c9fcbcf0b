agreed:
  - satisfying-assignment.1
  - longer-numbers-in-a-table.3
  - what-two-checks-prove.1
  - which-bound-is-polynomial.1
  - completing-a-cover.1
  - cost-through-a-reduction.1
  - direction-of-hardness.1
  - four-coloring-proof.1
  - subset-sum-to-partition.1
  - flaw-in-a-reduction.1
  - range-for-the-optimum.1
  - subsets-in-search-order.1
  - two-guarantees-together.3
  - branches-that-survive.1
  - cover-from-disjoint-edges.2
disagreed: []
flagged: []
