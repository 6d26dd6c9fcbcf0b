agreed:
  - hanging-mass-problem.2
  - amplitude-from-start.1
  - phase-in-right-quadrant.3
  - mass-from-two-periods.3
  - dropped-on-spring.3
  - four-kinds-of-damping.2
  - resistance-to-stop-ringing.3
  - rank-by-settling.1
  - push-that-overshoots.1
  - peak-charge-after-switch.3
  - steady-amplitude.3
  - time-between-beats.3
  - growth-at-resonance.2
  - frequency-of-largest-response.2
  - soft-mount.3
disagreed: []
flagged: []
