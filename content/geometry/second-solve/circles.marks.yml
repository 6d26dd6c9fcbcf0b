agreed:
  - arc-from-an-inscribed-angle.3
  - inscribed-quadrilateral-algebra.1
  - corners-from-four-arcs.1
  - angle-on-the-short-arc.2
  - quadrilateral-on-a-diameter.2
  - crossing-chords.2
  - length-of-a-tangent.3
  - two-secants.3
  - radius-of-a-tank.1
  - radius-of-an-arch.2
  - equation-from-a-graph.2
  - four-points-and-a-circle.1
  - equation-from-a-diameter.3
  - within-a-sprinklers-reach.1
  - road-inside-a-signal.2
disagreed: []
flagged: []
