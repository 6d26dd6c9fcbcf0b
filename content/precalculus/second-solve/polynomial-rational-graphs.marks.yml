agreed:
  - four-pairs-of-ends.1
  - formula-from-a-graph.1
  - leading-term-from-a-graph.1
  - value-from-zeros.1
  - least-degree-with-symmetry.2
  - far-ends-of-quotients.1
  - height-of-a-hole.2
  - partly-canceled-factors.1
  - slant-by-division.3
  - crossing-an-asymptote.1
  - cube-against-a-line.2
  - quotient-with-a-square.3
  - isolated-solution.3
  - quotient-against-a-number.1
  - inequality-from-a-graph.2
disagreed: []
flagged: []
