agreed:
  - four-points-two-tests.1
  - line-through-a-circle.3
  - lattice-points-between-curves.1
  - line-that-just-touches.2
  - parabola-meets-circle.2
  - one-row-operation.1
  - parabola-with-an-intercept.1
  - eliminate-and-substitute.3
  - coefficient-for-no-solution.2
  - peak-from-three-heights.3
  - two-linear-factors.1
  - terms-for-a-denominator.1
  - divide-before-splitting.1
  - hidden-constant-of-a-square.3
  - numerator-over-a-quadratic.2
disagreed: []
flagged: []
