agreed:
  - two-step-recurrence.1
  - three-step-chain.3
  - series-about-one.2
  - series-that-stops.1
  - exponential-coefficient.2
  - classify-three-points.1
  - radius-from-complex-roots.1
  - hidden-cancellation.2
  - rank-centers.1
  - center-that-reaches.2
  - two-powers.3
  - euler-solution-shapes.2
  - larger-indicial-root.3
  - first-zero-in-logarithm.3
  - frobenius-third-term.2
disagreed: []
flagged: []
