agreed:
  - side-from-two-angles.2
  - how-many-triangles.2
  - fire-from-two-towers.2
  - the-second-triangle.2
  - lengths-that-give-two.1
  - across-a-pond.2
  - classify-by-sides.1
  - largest-angle-of-a-sail.2
  - side-from-a-quadratic.2
  - brace-to-a-midpoint.1
  - corner-lot-area.3
  - shortest-altitude.2
  - distance-after-two-legs.1
  - four-sided-field.3
  - bearing-for-home.1
disagreed: []
flagged: []
