agreed:
  - power-from-waveforms.3
  - rms-of-steps.1
  - rms-with-offset.3
  - power-through-line.2
  - ramp-heating.1
  - loads-and-triangles.1
  - reactive-from-meters.3
  - combined-power-factor.3
  - correction-capacitor.2
  - bank-for-current-limit.1
  - delta-line-current.3
  - line-voltage-phasor.1
  - motor-line-current.2
  - heater-reconnected.3
  - delta-behind-lines.1
disagreed: []
flagged: []
