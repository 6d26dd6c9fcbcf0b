agreed:
  - matrix-times-vector.2
  - cheapest-bracketing.2
  - transpose-expressions.1
  - always-symmetric.1
  - power-of-an-outer-product.3
  - invert-two-by-two.1
  - corner-of-an-inverse.1
  - isolate-the-unknown.1
  - unknown-on-both-sides.1
  - inverse-from-an-identity.1
  - name-the-operation.2
  - two-operations.3
  - last-multiplier.1
  - upper-factor.1
  - solve-with-factors.1
disagreed: []
flagged: []
