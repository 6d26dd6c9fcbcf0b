agreed:
  - photons-per-pulse.2
  - power-from-two-peaks.3
  - infrared-from-hotter.1
  - radius-of-a-star.3
  - photons-to-stop-an-atom.1
  - stopping-from-threshold.2
  - work-function-from-line.1
  - four-changes-to-a-cell.1
  - threshold-from-current-curve.1
  - work-function-from-speeds.3
  - voltage-from-spectrum.3
  - angle-from-shift.3
  - edge-shift.1
  - largest-recoil-energy.3
  - recoil-direction.1
disagreed: []
flagged: []
