agreed:
  - height-of-a-trapezoid.2
  - power-tail-constant.1
  - read-a-cdf.1
  - beyond-the-range.2
  - survive-longer.2
  - mean-of-a-ramp.2
  - variance-of-a-power.2
  - uniform-wait-continues.3
  - used-component.2
  - warranty-from-median.2
  - within-tolerance.1
  - mean-from-two-tails.3
  - stretched-density.1
  - log-of-a-uniform.1
  - square-folds-over.3
disagreed: []
flagged: []
