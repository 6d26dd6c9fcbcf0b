agreed:
  - four-differences.1
  - richardson-any-ratio.3
  - extrapolate-at-edge.2
  - stencil-error-constant.2
  - best-step-with-noise.1
  - uneven-trapezoids.1
  - river-section.3
  - trapezoid-panel-count.2
  - simpson-panel-count.2
  - simpson-two-spacings.3
  - rules-by-degree.1
  - romberg-corner.3
  - gauss-reciprocal.3
  - romberg-new-row.1
  - gauss-error-quartic.1
disagreed: []
flagged: []
