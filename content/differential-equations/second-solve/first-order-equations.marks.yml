agreed:
  - choose-the-branch.3
  - factor-after-dividing.3
  - time-of-blow-up.2
  - input-switched-off.3
  - only-bounded-solution.1
  - implicit-exact-solution.2
  - method-for-each.2
  - ratio-substitution.2
  - bernoulli-with-cube.1
  - power-that-makes-exact.1
  - time-to-cool.1
  - time-of-fastest-growth.1
  - logistic-from-two-counts.1
  - oven-from-three-readings.2
  - tank-that-fills.3
disagreed: []
flagged: []
