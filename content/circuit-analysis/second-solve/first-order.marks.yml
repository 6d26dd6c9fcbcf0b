agreed:
  - inductor-peak-voltage.2
  - three-inductors.1
  - capacitor-network.3
  - energy-from-pulse.1
  - series-voltage-rating.2
  - dc-final-values.3
  - network-time-constant.3
  - current-just-after.1
  - leakage-resistance.3
  - coil-switch-off.3
  - coil-current-rise.1
  - reset-delay.2
  - step-expression.3
  - short-pulse.3
  - oscillator-period.3
disagreed: []
flagged: []
