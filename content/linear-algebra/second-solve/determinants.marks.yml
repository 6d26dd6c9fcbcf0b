agreed:
  - full-expansion.2
  - choose-the-line.2
  - effect-of-each-change.2
  - undo-the-reduction.1
  - constant-off-diagonal.3
  - related-determinants.1
  - recover-a-determinant.2
  - singular-corner.2
  - nonzero-solutions.2
  - odd-skew-symmetric.1
  - cramer-two.2
  - cramer-out-of-order.2
  - triangle-area.1
  - tetrahedron-volume.3
  - area-after-two-maps.2
disagreed: []
flagged: []
