agreed:
  - centroid-of-a-tee.3
  - centroid-under-a-curve.3
  - plate-with-a-hole.3
  - centroid-between-two-curves.1
  - hanging-trapezoid.2
  - rank-four-sections.1
  - curved-concrete-curb.2
  - gyration-of-a-tube.3
  - sheet-metal-for-a-pail.2
  - inertia-under-a-parabola.2
  - least-moment-of-an-angle.2
  - between-two-offset-axes.2
  - inertia-of-a-timber-tee.3
  - spacing-two-channels.3
  - principal-axis-of-a-zee.2
disagreed: []
flagged: []
