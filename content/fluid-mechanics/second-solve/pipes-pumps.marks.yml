agreed:
  - reynolds-changes.1
  - largest-laminar-flow.2
  - turbulent-factor.3
  - oil-line-drop.2
  - roughness-from-test.3
  - line-with-fittings.1
  - relined-main.3
  - gravity-line.1
  - parallel-split.3
  - doubled-stretch.1
  - cure-for-cavitation.1
  - operating-point.3
  - throttle-from-curves.2
  - two-pumps-in-parallel.3
  - highest-pump-setting.1
disagreed: []
flagged: []
