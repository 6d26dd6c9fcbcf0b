agreed:
  - read-a-sensor-trace.1
  - position-after-release.2
  - velocity-from-position-graph.2
  - phase-constant-from-graph.1
  - time-above-a-depth.1
  - rank-four-oscillators.1
  - kinetic-share.3
  - speed-from-force-graph.3
  - loaded-car-bounce.2
  - dart-starts-oscillation.1
  - amplitude-after-a-time.1
  - compare-resonance-curves.1
  - later-peak-of-a-trace.1
  - cycles-until-faded.3
  - ring-down-from-width.3
disagreed: []
flagged: []
