agreed:
  - equation-to-matrix.2
  - motor-matrix-entries.2
  - slowest-mode.3
  - matrices-to-transfer-function.3
  - output-with-feedthrough.3
  - badly-placed-actuator.3
  - companion-gains.3
  - coupling-that-loses-control.3
  - reachable-pole-sets.2
  - gains-without-companion-form.1
  - classify-four-modes.1
  - one-sensor-for-a-servo.1
  - observer-gain-pair.2
  - blend-that-hides-a-mode.2
  - observer-for-a-controller.2
disagreed: []
flagged: []
