agreed:
  - four-sequence-limits.2
  - difference-of-roots.2
  - nested-root-induction.2
  - base-near-one.1
  - two-fixed-points.1
  - term-from-partial-sums.2
  - two-geometric-parts.3
  - bouncing-ball.2
  - ratio-from-sum.3
  - odd-terms-only.3
  - settled-by-divergence-test.2
  - consecutive-linear-factors.3
  - limit-forced-by-convergence.3
  - telescoping-roots.3
  - telescoping-logarithms.1
disagreed: []
flagged: []
