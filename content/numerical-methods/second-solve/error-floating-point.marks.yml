agreed:
  - benchmark-error.3
  - rank-relative-errors.1
  - toy-binary-rounding.2
  - repeated-addition.1
  - stalled-clock.3
  - safe-rewrites.1
  - condition-of-decay.3
  - small-quadratic-root.2
  - angle-accuracy-needed.2
  - problem-or-formula.1
  - observed-order.3
  - exponential-remainder.2
  - small-angle-range.1
  - order-without-exact.3
  - cost-of-accuracy.1
disagreed: []
flagged: []
