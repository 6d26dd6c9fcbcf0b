agreed:
  - edging-a-sector.1
  - isosceles-trapezoid-area.3
  - rhombus-from-perimeter.2
  - regular-hexagon-area.1
  - region-beyond-a-chord.3
  - wrapping-a-wedge.2
  - cone-from-its-slant.2
  - pouring-between-cylinders.3
  - pyramid-surface-from-volume.3
  - sector-rolled-into-a-cone.3
  - four-scale-effects.1
  - surface-of-half-a-ball.2
  - sphere-volume-from-surface.1
  - mass-from-painted-area.3
  - ball-that-raises-the-water.3
disagreed: []
flagged: []
