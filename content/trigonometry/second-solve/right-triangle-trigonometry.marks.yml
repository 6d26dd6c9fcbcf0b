agreed:
  - ratios-from-two-legs.3
  - equal-to-a-secant.1
  - tangent-from-a-cosecant.2
  - sine-equals-cosine.2
  - area-from-ratio-and-perimeter.2
  - length-of-a-guy-wire.2
  - ladder-angle.2
  - polygon-in-a-circle.2
  - diagonal-of-a-box.1
  - altitude-to-the-hypotenuse.3
  - height-of-a-tree.3
  - boat-from-a-cliff.3
  - antenna-on-a-roof.2
  - balloon-between-observers.1
  - walking-toward-a-peak.1
disagreed: []
flagged: []
