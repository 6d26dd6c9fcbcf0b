agreed:
  - rank-pulls-on-a-wrench.1
  - force-on-a-bent-post.1
  - moment-vector-about-a-joint.3
  - least-force-on-a-crank.2
  - cable-moment-on-a-boom.2
  - which-force-swings-the-gate.1
  - two-couples-on-a-plate.3
  - torques-on-a-gearbox.1
  - cord-lifts-a-hatch.3
  - moment-about-a-slanted-shaft.1
  - move-a-load-to-a-column.1
  - trapezoid-resultant.1
  - single-force-with-a-couple.3
  - snowdrift-resultant.1
  - resultant-under-a-wall.3
disagreed: []
flagged: []
