agreed:
  - follow-path.1
  - regression-leaf.1
  - gini-three.2
  - rank-entropy.1
  - entropy-bits.1
  - best-split.1
  - gini-gain.3
  - choose-subtree.1
  - break-even.1
  - xor-stop.1
  - boosting-order.1
  - new-residual.2
  - oob-error.1
  - majority-accuracy.1
  - adaboost-weight.2
disagreed: []
flagged: []
