agreed:
  - symptom-to-adjustment.1
  - order-the-tuning-test.1
  - integral-gain-from-trace.3
  - too-much-integral.3
  - tuning-from-a-model.2
  - pi-pole-placement.1
  - large-step-overshoot.1
  - pd-for-error-and-damping.1
  - pi-cancels-slow-pole.1
  - time-to-unwind.2
  - lead-ratio.3
  - choose-the-lag.1
  - lag-for-step-error.3
  - margin-lost-to-lag.1
  - complete-lead-design.2
disagreed: []
flagged: []
