agreed:
  - log-over-square.3
  - square-times-sine.2
  - exponential-of-root.2
  - powers-of-log.3
  - cosine-of-log.3
  - trig-powers-to-polynomials.1
  - fourth-power-of-sine.1
  - square-over-circle-root.2
  - three-halves-power-of-sum.2
  - root-over-x.3
  - shapes-of-decompositions.2
  - cubic-over-linear.1
  - quadratic-with-leading-four.2
  - repeated-linear-factor.1
  - linear-and-quadratic-factor.3
disagreed: []
flagged: []
