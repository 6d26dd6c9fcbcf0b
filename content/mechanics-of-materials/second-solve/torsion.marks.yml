agreed:
  - torques-along-a-line-shaft.2
  - stress-at-the-bore.2
  - where-to-put-the-drive.1
  - peak-stress-in-a-stepped-shaft.1
  - tube-of-the-same-weight.2
  - twist-of-a-torsion-bar.3
  - motor-shaft-diameter.1
  - shaft-after-a-gearbox.1
  - net-twist-of-a-stepped-shaft.3
  - power-under-two-limits.1
  - rectangular-tube-stress.3
  - box-with-two-thicknesses.2
  - round-tube-pressed-flat-sided.2
  - two-torques-between-walls.3
  - stepped-shaft-between-walls.3
disagreed: []
flagged: []
