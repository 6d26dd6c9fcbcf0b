agreed:
  - five-growth-rates.1
  - one-true-bound.1
  - least-threshold.2
  - growth-in-disguise.1
  - what-a-bound-implies.1
  - pairs-with-a-gap.2
  - extrapolate-a-power.1
  - halving-outside.1
  - doubling-and-halving.2
  - exponential-budget.3
  - slowest-duplicate-test.1
  - invariant-for-a-sum.1
  - worst-case-matching.2
  - passes-with-early-exit.1
  - invariant-for-a-product.1
disagreed: []
flagged: []
