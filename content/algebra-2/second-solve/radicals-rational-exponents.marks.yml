agreed:
  - cube-root-of-a-monomial.1
  - powers-of-sixty-four.1
  - negative-fractional-power.1
  - roots-of-a-negative.1
  - one-exponent.2
  - add-unlike-looking-roots.1
  - lone-root-below.1
  - square-a-difference.2
  - rationalize-with-a-conjugate.1
  - sum-of-reciprocals.1
  - isolate-the-root.1
  - three-halves-power.2
  - two-sided-power.3
  - false-solution.1
  - two-roots-in-order.1
disagreed: []
flagged: []
