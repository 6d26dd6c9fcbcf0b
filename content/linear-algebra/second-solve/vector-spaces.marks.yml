agreed:
  - which-test-fails.1
  - subspace-of-matrices.1
  - independent-by-inspection.1
  - dependent-polynomials.2
  - combinations-of-independent.3
  - pick-the-columns.1
  - rank-one-line.3
  - rebuild-a-column.1
  - null-direction.3
  - spot-null-vectors.1
  - four-dimensions.1
  - conditions-on-outputs.1
  - polynomials-with-roots.1
  - from-coordinates.3
  - shifted-polynomial-basis.1
disagreed: []
flagged: []
