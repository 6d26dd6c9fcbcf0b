agreed:
  - four-regions.2
  - two-sided-transform.1
  - late-ramp.1
  - transform-of-a-drawn-pulse.2
  - growing-damped-sine.3
  - two-real-poles.1
  - three-regions.2
  - complex-poles.2
  - stable-gain-range.2
  - stable-inverse.2
  - transform-with-conditions.3
  - four-parts.1
  - driven-at-its-pole.2
  - derivative-of-the-input.2
  - two-runs.3
disagreed: []
flagged: []
