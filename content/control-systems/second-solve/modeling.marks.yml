agreed:
  - drone-loop-parts.1
  - equation-to-transfer-function.2
  - miscalibrated-flowmeter.3
  - coupled-equations.1
  - zero-from-step-test.1
  - mass-between-springs.1
  - loaded-filter.1
  - moving-base.3
  - lc-filter-damping.2
  - two-mass-zero.3
  - reflected-inertia.1
  - draining-tank.2
  - motor-time-constant.2
  - geared-servo-model.3
  - levitated-ball.3
disagreed: []
flagged: []
