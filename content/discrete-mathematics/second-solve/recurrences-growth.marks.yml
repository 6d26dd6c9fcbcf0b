agreed:
  - colored-tiles.1
  - no-double-zero.2
  - growing-increments.3
  - multiply-then-add.1
  - regions-from-lines.3
  - general-solutions.1
  - fit-the-constants.3
  - repeated-root-term.2
  - shifted-geometric.2
  - product-of-series.2
  - rank-five-functions.1
  - simplify-the-growth.1
  - three-cases.1
  - exponent-of-an-algorithm.1
  - most-subproblems.3
disagreed: []
flagged: []
