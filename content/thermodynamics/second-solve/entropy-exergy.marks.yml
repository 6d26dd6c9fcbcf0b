agreed:
  - legs-of-a-loop.1
  - air-entropy-change.2
  - work-from-ts-path.1
  - warm-then-boil.2
  - triangle-efficiency.3
  - isentropic-gas-exit.3
  - turbine-efficiency-from-power.3
  - isentropic-steam-work.1
  - real-compressor-exit.1
  - turbine-inlet-pressure.1
  - rank-by-exergy.1
  - throttle-lost-work.2
  - casting-in-lake.3
  - turbine-second-law.1
  - vortex-tube.2
disagreed: []
flagged: []
