agreed:
  - four-sections.1
  - trapezoid-radius.2
  - concrete-channel.2
  - self-cleaning-sewer.1
  - flood-depth.1
  - critical-depth.1
  - ditch-regime.1
  - two-wave-fronts.1
  - highest-hump.3
  - sluice-discharge.1
  - sharp-weir.2
  - depth-after-jump.1
  - v-notch-head.3
  - broad-weir-height.3
  - power-of-jump.3
disagreed: []
flagged: []
