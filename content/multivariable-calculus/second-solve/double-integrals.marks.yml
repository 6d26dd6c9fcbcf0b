agreed:
  - average-on-rectangle.2
  - easier-order-on-rectangle.3
  - limits-for-sideways-region.3
  - square-over-leaning-triangle.3
  - larger-of-two-coordinates.2
  - four-reversals.1
  - height-over-ring-sector.2
  - stubborn-inner-integral.2
  - two-integrals-as-one.3
  - distance-over-offset-disk.3
  - mass-of-parabolic-plate.2
  - between-two-paraboloids.3
  - balance-of-half-disk.3
  - bowl-under-tilted-lid.3
  - density-for-balance-point.2
disagreed: []
flagged: []
