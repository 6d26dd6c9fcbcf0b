agreed:
  - highway-speed.1
  - out-and-back.1
  - full-lap.1
  - glance-at-phone.1
  - hill-round-trip.1
  - velocity-from-slope.3
  - rank-segments.1
  - acceleration-from-graph.3
  - area-of-trip.2
  - area-with-reversal.1
  - top-of-throw.1
  - braking-distance.3
  - dropped-stone.3
  - react-then-brake.1
  - thrown-from-roof.2
disagreed: []
flagged: []
