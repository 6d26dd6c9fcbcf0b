agreed:
  - point-on-real-axis.1
  - match-real-segments.1
  - centroid-with-complex-poles.2
  - stable-at-high-gain.1
  - pole-for-limiting-decay.2
  - stages-of-rising-gain.1
  - breakaway-of-three-poles.1
  - departure-angle.1
  - gain-at-break-in.2
  - zero-for-departure.2
  - missing-angle.1
  - which-point-on-locus.2
  - gain-on-vertical-branch.3
  - filter-pole-for-target.2
  - third-order-gain-for-damping.3
disagreed: []
flagged: []
