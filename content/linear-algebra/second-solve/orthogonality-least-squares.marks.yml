agreed:
  - distance-in-four.1
  - other-diagonal.3
  - complement-shapes.1
  - normal-to-a-span.1
  - vector-in-the-row-space.1
  - onto-a-line.2
  - distance-to-a-plane.1
  - project-using-the-normal.1
  - straighten-the-second.3
  - third-unit-vector.2
  - find-r.2
  - solve-from-qr.1
  - slope-through-origin.3
  - line-of-best-fit.2
  - missing-residual.1
disagreed: []
flagged: []
