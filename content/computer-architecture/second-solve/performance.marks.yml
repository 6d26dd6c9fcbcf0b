agreed:
  - cpu-time.3
  - which-factor.1
  - mix-cpi.3
  - clock-for-a-target.2
  - replace-the-multiplies.3
  - rank-processors.1
  - geometric-score.3
  - many-slow-cores.1
  - mips-rating.1
  - one-benchmark-carries.3
  - faster-unit.1
  - low-power-mode.1
  - energy-for-a-job.1
  - speedup-needed.3
  - measured-afterward.2
disagreed: []
flagged: []
