agreed:
  - four-shifted-transforms.1
  - transform-of-squared-sine.2
  - invert-two-factors.1
  - invert-completed-square.1
  - invert-squared-factor.3
  - numerator-from-initial-data.3
  - value-of-delayed-terms.2
  - ramp-cut-off.2
  - decaying-push.1
  - swing-after-pulse.2
  - after-a-hammer-blow.2
  - convolution-of-powers.3
  - kick-that-stops.2
  - invert-squared-quadratic.3
  - equation-with-memory.1
disagreed: []
flagged:
  - question: invert-two-factors.1
    finding: The options print as products such as (3e)^{2t}(+2e)^{-3t}, so none is
      right as shown.
    resolution: The flag was right, since each coefficient was bracketed into the base of its power, and the options now print as sums of exponentials.
