agreed:
  - rank-four-rods.1
  - end-of-a-two-metal-bar.2
  - energy-in-a-turned-down-rod.1
  - tapered-strap.2
  - falling-collar.3
  - core-and-sleeve.1
  - reinforced-pier.1
  - stepped-bar-between-walls.3
  - bar-that-closes-a-gap.3
  - rigid-bar-on-two-rods.2
  - welded-rail.2
  - peak-stress-at-a-hole.1
  - heated-across-a-gap.3
  - hole-or-shoulder.1
  - bolt-in-a-warm-sleeve.1
disagreed: []
flagged: []
