agreed:
  - tube-in-compression.3
  - pin-in-a-fork.1
  - worst-segment-of-a-bar.1
  - thickest-plate-to-punch.1
  - lap-joint-capacity.1
  - stages-of-a-tension-test.1
  - distorted-plate.1
  - wire-under-a-rigid-bar.3
  - offset-yield-strength.2
  - permanent-stretch.2
  - swap-in-a-stronger-steel.1
  - hanger-rod-diameter.2
  - load-to-fill-a-bore.1
  - shear-modulus-from-a-pull.1
  - pin-for-a-boom.1
disagreed: []
flagged: []
