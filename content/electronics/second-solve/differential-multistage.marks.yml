agreed:
  - scaled-mirror.3
  - active-load-gain.1
  - mirror-with-many-outputs.1
  - mirror-at-high-drain.2
  - cascode-with-plain-load.2
  - pair-collector-voltage.2
  - mos-pair-gain.1
  - steering-voltage.3
  - cmrr-for-hum.3
  - cmrr-from-mismatch.2
  - two-stage-loading.1
  - worst-case-offset.3
  - best-stage-order.1
  - buffer-between-stages.3
  - integrator-drift.2
disagreed: []
flagged: []
