agreed:
  - peak-current-of-heater.1
  - frequency-tripled.2
  - capacitor-current.1
  - rms-of-stepped-wave.2
  - mystery-component.3
  - lc-cycle.1
  - tune-a-radio.2
  - series-rlc-current.3
  - phase-from-voltmeters.2
  - capacitor-voltage-at-resonance.1
  - doorbell-transformer.2
  - power-from-waveforms.2
  - line-loss-after-step-up.1
  - coil-on-dc-and-ac.1
  - capacitor-for-lamp.1
disagreed: []
flagged: []
