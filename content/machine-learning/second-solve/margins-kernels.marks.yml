agreed:
  - point-distance.1
  - margin-width.1
  - find-support.1
  - rescale-weights.1
  - fit-line-svm.2
  - one-hinge.3
  - loss-location.1
  - lower-cost.1
  - full-objective.2
  - cost-crossover.1
  - polynomial-kernel.2
  - quadrant-map.1
  - interval-map.1
  - gaussian-farther.1
  - islands.1
disagreed: []
flagged: []
