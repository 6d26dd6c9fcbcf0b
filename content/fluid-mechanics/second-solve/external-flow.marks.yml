agreed:
  - transition-point.1
  - thickness-rescaled.2
  - fin-friction.2
  - turned-plate.3
  - last-rail-car.1
  - road-to-separation.1
  - where-it-can-separate.1
  - roughened-ball.1
  - cyclist-in-headwind.2
  - water-tower-moment.2
  - settling-silt.2
  - stall-speed.2
  - hailstone-speed.2
  - cruise-angle.3
  - bead-between-laws.3
disagreed: []
flagged: []
