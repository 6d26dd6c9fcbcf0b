agreed:
  - staging-on-a-speed-plot.1
  - burnout-speed-from-impulse.1
  - rank-air-loads.1
  - peak-of-a-model.1
  - choose-a-delay.1
  - free-speed-at-a-site.2
  - inclinations-within-reach.1
  - loss-from-the-books.2
  - launching-west.3
  - budget-from-a-climb.1
  - steep-and-shallow-heating.1
  - parachute-diameter.3
  - one-canopy-fails.2
  - steepest-safe-entry.1
  - same-parachute-on-mars.2
disagreed: []
flagged: []
