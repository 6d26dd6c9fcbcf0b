agreed:
  - shear-inside-a-load.2
  - moment-beyond-a-load.3
  - beam-with-an-upright-arm.1
  - shear-under-a-ramp-load.1
  - where-the-moment-vanishes.1
  - features-of-a-moment-diagram.1
  - peak-from-a-shear-diagram.2
  - diagram-for-a-couple.1
  - peak-under-a-partial-load.3
  - span-or-support.1
  - footbridge-cable.1
  - sag-under-the-second-load.2
  - load-on-a-sloping-line.1
  - least-sag-for-a-pipeline.3
  - cable-between-unequal-towers.1
disagreed: []
flagged: []
