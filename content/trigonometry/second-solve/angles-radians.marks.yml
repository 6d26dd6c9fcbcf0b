agreed:
  - latitude-as-a-decimal.3
  - back-into-one-turn.2
  - pair-the-terminal-sides.1
  - third-corner-of-a-plot.2
  - coterminal-with-its-multiple.2
  - degrees-to-radians.3
  - sort-mixed-units.1
  - distance-along-a-meridian.1
  - wiper-blade.2
  - sector-from-its-perimeter.1
  - drum-in-radians.2
  - two-riders.1
  - turbine-tip.3
  - marks-line-up-again.1
  - pedals-to-road.1
disagreed: []
flagged: []
