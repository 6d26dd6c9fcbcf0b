agreed:
  - lagrange-value.1
  - newton-coefficients.1
  - add-a-point.2
  - missing-table-entry.1
  - extrapolated-noise.3
  - cure-the-wiggles.1
  - lowest-chebyshev-node.3
  - quadratic-spline-piece.2
  - natural-spline-end.2
  - nodes-for-tolerance.1
  - fitted-line.2
  - power-law-from-plot.3
  - line-through-origin.3
  - corrected-reading.3
  - exponential-fit.1
disagreed: []
flagged: []
