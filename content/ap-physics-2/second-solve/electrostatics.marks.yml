agreed:
  - three-ways-with-a-rod.1
  - unequal-spheres-induced.1
  - touch-and-move.3
  - three-in-a-row.1
  - triangle-corner.1
  - two-hanging-balls.1
  - center-of-a-square.1
  - center-of-a-square.2
  - center-of-a-square.3
  - inside-a-metal-sphere.3
  - where-field-vanishes.1
  - charge-from-two-readings.2
  - corner-to-midpoint.1
  - both-particles-released.1
  - rank-field-from-potential.1
  - bead-on-a-map.1
  - dielectric-with-battery.2
  - pulling-plates-apart.1
  - speed-at-third-line.3
  - deflected-between-plates.1
disagreed: []
flagged:
  - question: pulling-plates-apart.1
    finding: '"A 200 pF capacitor is filled with a slab" can mean 200 pF before the
      slab goes in, which gives 15'
    resolution: The prompt was ambiguous, and now says that the stated capacitance is the one with the slab in place.
