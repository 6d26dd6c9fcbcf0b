agreed:
  - peak-shear-in-a-joist.1
  - top-glue-line.1
  - nails-in-a-tee.1
  - web-of-an-i-beam.1
  - screwed-box-beam.1
  - stresses-in-an-air-receiver.1
  - spherical-gas-tank.2
  - bottom-of-a-water-tank.1
  - two-kinds-of-seam.1
  - squeezed-pressurized-tube.3
  - far-face-of-a-post.2
  - top-of-a-loaded-shaft.2
  - no-tension-in-a-hollow-pier.1
  - strap-cut-on-one-side.2
  - side-of-a-crank-shaft.2
disagreed: []
flagged: []
