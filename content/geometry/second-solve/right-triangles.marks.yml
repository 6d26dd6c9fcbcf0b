agreed:
  - height-of-a-guy-wire.2
  - sort-by-largest-angle.1
  - two-triangles-share-a-side.1
  - third-sides-for-an-acute-triangle.2
  - rope-longer-than-the-pole.3
  - square-from-its-diagonal.3
  - hypotenuse-from-the-long-leg.3
  - altitude-from-the-pieces.3
  - far-piece-from-a-leg.2
  - base-across-two-special-triangles.1
  - four-ratios-in-one-triangle.2
  - expression-for-a-hypotenuse.3
  - cosine-from-a-tangent.1
  - tree-from-an-elevation.1
  - antenna-on-a-roof.3
disagreed: []
flagged: []
