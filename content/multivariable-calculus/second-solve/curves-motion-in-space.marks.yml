agreed:
  - unit-tangent-at-one.1
  - curves-on-a-cylinder.2
  - tangent-meets-floor.3
  - angle-of-crossing-curves.3
  - top-of-slanted-cut.1
  - spiral-handrail.1
  - turning-thrust.2
  - length-between-two-points.3
  - ball-in-crosswind.3
  - launch-to-hit-target.2
  - curvature-of-twisted-cubic.3
  - normal-part-at-instant.2
  - rank-circles-and-helices.1
  - braking-in-a-bend.1
  - sharpest-bend-of-exponential.2
disagreed: []
flagged: []
