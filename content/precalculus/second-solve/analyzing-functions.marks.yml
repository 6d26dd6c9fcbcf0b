agreed:
  - root-over-a-line.3
  - sort-by-symmetry.1
  - integers-in-a-domain.3
  - even-and-odd-parts.1
  - odd-plus-a-constant.2
  - where-it-rises.2
  - compose-from-graphs.3
  - domain-of-a-composition.1
  - turns-after-folding.3
  - peak-of-a-composition.1
  - undo-in-order.1
  - least-start-for-inverse.1
  - inverse-of-a-quotient.1
  - inverse-of-a-left-half.1
  - widest-invertible-interval.2
disagreed: []
flagged: []
