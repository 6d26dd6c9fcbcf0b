agreed:
  - closest-approach.2
  - where-mars-backs-up.1
  - eccentricity-from-ends.2
  - retrograde-viewing.2
  - time-between-loops.2
  - rank-comet-speeds.1
  - period-from-size.2
  - time-from-area.3
  - aphelion-speed.1
  - transfer-time.1
  - surface-gravity.1
  - rank-planet-masses.1
  - mass-from-a-moon.3
  - gravity-from-density.1
  - mass-from-low-orbit.1
disagreed: []
flagged: []
