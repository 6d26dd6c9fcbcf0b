agreed:
  - rank-partial-pressures.1
  - molar-mass-from-masses.2
  - heating-biogas.3
  - blending-by-pressure.2
  - compressing-a-blend.2
  - humidity-ratio.2
  - chart-directions.1
  - fogging-window.1
  - cool-then-reheat.1
  - coil-load-from-drain.2
  - air-fuel-ratio.3
  - lower-heating-value.3
  - alcohol-air-flow.2
  - excess-from-flue-gas.1
  - furnace-with-hot-flue.1
disagreed: []
flagged: []
