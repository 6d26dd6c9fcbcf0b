agreed:
  - cosine-from-sine.1
  - four-simplifications.1
  - conjugate-proof.1
  - product-from-a-difference.3
  - secant-plus-tangent.2
  - double-cosine-from-sine.1
  - exact-cosine-of-a-sum.3
  - double-sine-from-tangent.1
  - sine-of-a-difference.2
  - slope-after-a-turn.1
  - exact-half-angle.3
  - product-of-two-sines.2
  - half-of-a-reflex-angle.1
  - quotient-of-sums.1
  - bisector-slope.1
disagreed: []
flagged: []
