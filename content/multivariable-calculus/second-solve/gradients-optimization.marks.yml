agreed:
  - rate-toward-a-point.3
  - rank-directions-on-map.1
  - steepest-climb-angle.2
  - rate-leaving-ellipsoid.1
  - steepest-from-two-rates.2
  - critical-point-of-quadratic.1
  - four-sets-of-second-partials.1
  - critical-value-of-product.3
  - cubic-with-two-critical-points.1
  - minimum-when-test-is-silent.3
  - linear-on-ellipse.3
  - maximum-on-triangle.1
  - range-on-disk.1
  - nearest-point-of-parabola.1
  - largest-bin-on-budget.1
disagreed: []
flagged: []
