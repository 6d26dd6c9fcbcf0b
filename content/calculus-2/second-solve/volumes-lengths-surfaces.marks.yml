agreed:
  - horn-of-disks.2
  - line-and-parabola-washers.1
  - triangles-on-a-disk.3
  - water-in-a-bowl.2
  - wedge-from-cylinder.2
  - cubic-arch-shells.1
  - one-strip-four-axes.2
  - sideways-region-high-axis.2
  - drilled-bead.2
  - ring-from-disk.3
  - surface-about-low-line.1
  - hanging-cable.1
  - length-with-vertical-tangent.3
  - parabolic-dish.2
  - band-on-sphere.1
disagreed: []
flagged: []
