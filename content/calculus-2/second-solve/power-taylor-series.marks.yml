agreed:
  - radius-with-factorials.2
  - interval-with-even-powers.3
  - reciprocal-square-series.2
  - radius-of-related-series.3
  - sum-by-integrating.2
  - cube-root-estimate.3
  - derivative-from-coefficients.2
  - tangent-about-quarter-pi.2
  - remainder-for-product.2
  - range-of-cosine-approximation.3
  - four-near-twins.1
  - squared-sine-coefficient.1
  - sine-minus-arctangent.3
  - integral-by-three-terms.2
  - constant-for-finite-limit.3
disagreed: []
flagged: []
