agreed:
  - regions-from-voltages.1
  - current-at-low-drain-voltage.1
  - pmos-gate-window.1
  - sloping-saturation.2
  - predict-from-two-readings.1
  - width-for-current.3
  - diode-connected-resistor.2
  - divider-and-source-resistor.1
  - stacked-divider.2
  - resistor-load-low-level.1
  - pass-switch-resistance.3
  - inverter-sweep.1
  - hot-switch-current.3
  - switching-threshold.3
  - skewed-inverter.1
disagreed: []
flagged: []
