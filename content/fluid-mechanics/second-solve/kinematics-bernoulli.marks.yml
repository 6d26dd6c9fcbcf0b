agreed:
  - shower-head.2
  - streamline-shape.3
  - heated-duct.2
  - blunt-profile.2
  - nozzle-acceleration.1
  - broken-assumption.1
  - where-it-holds.1
  - pressurized-jet.1
  - rising-reducer.1
  - siphon-limit.1
  - two-standpipes.1
  - meter-rescaled.1
  - true-airspeed.3
  - venturi-with-mercury.1
  - upright-venturi.1
disagreed: []
flagged: []
