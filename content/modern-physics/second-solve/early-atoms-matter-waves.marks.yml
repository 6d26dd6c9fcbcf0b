agreed:
  - closest-approach.2
  - rank-binding.1
  - radius-from-binding.3
  - orbit-period-ratio.2
  - approach-with-recoil.3
  - wavelength-of-a-jump.3
  - same-voltage-wavelengths.1
  - microscope-wavelength.2
  - ion-from-a-line.3
  - lines-after-collisions.2
  - ring-after-voltage-change.2
  - least-velocity-spread.2
  - compare-two-packets.1
  - voltage-for-bragg-peak.1
  - least-energy-in-a-trap.2
disagreed: []
flagged: []
