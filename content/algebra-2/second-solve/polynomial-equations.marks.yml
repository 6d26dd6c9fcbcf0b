agreed:
  - group-with-a-minus.2
  - cube-patterns.2
  - hidden-cubes.1
  - grouping-to-solve.1
  - only-real-root.1
  - quotient-with-a-gap.1
  - remainder-by-value.3
  - factor-from-a-table.1
  - quadratic-divisor.3
  - force-a-factor.2
  - impossible-root.1
  - count-the-candidates.3
  - greatest-of-three-roots.1
  - irrational-pair.2
  - one-positive-root.2
disagreed: []
flagged: []
