agreed:
  - rank-four-liquids.1
  - ultrasound-organ-thickness.2
  - echo-thermometer.1
  - two-bangs-from-one-blow.3
  - echo-from-a-moving-boat.1
  - power-of-a-siren.3
  - more-machines-running.1
  - subtracting-background-noise.2
  - distance-for-a-quieter-level.2
  - locate-a-source-by-levels.3
  - horn-of-a-passing-train.2
  - speed-from-a-shock-cone.3
  - rank-who-is-moving.1
  - bat-hears-its-echo.2
  - altitude-from-a-boom.1
disagreed: []
flagged: []
