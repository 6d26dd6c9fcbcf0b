agreed:
  - mass-of-a-block.3
  - symmetry-in-a-box.2
  - height-through-corner.1
  - middle-limits-in-four-orders.1
  - cube-under-plane.2
  - four-spherical-equations.1
  - height-through-filled-bowl.1
  - cone-with-round-top.1
  - convert-from-rectangular.3
  - reciprocal-distance-in-cap.2
  - image-of-tiny-square.3
  - area-element-for-hyperbolas.2
  - height-over-parallelogram.2
  - square-through-ellipsoid.1
  - exponential-of-a-share.1
disagreed: []
flagged: []
