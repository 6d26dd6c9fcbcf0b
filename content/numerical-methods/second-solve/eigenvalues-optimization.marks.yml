agreed:
  - gershgorin-interval.2
  - rayleigh-after-one-step.2
  - what-disks-prove.1
  - power-steps-needed.3
  - best-shift.3
  - golden-next-point.3
  - even-parabola-vertex.1
  - trust-the-parabola.1
  - golden-evaluation-count.1
  - uneven-parabola-vertex.2
  - one-descent-step.1
  - four-step-sizes.1
  - largest-stable-step.1
  - exact-line-search.1
  - fastest-fixed-step.1
disagreed: []
flagged: []
