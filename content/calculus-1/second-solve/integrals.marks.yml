agreed:
  - four-antiderivatives.1
  - integrate-a-square.3
  - pin-the-constant.2
  - position-from-acceleration.2
  - curve-touching-a-line.1
  - midpoint-sum.2
  - triangle-and-semicircle.2
  - leak-upper-estimate.2
  - rank-the-sums.1
  - backward-with-a-constant.3
  - evaluate-with-a-root.2
  - slope-of-area-function.3
  - integrate-two-pieces.1
  - both-limits-move.3
  - greatest-accumulation.1
disagreed: []
flagged: []
