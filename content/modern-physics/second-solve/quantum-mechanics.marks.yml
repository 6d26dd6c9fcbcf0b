agreed:
  - stepped-wave-function.2
  - normalize-a-cusp.1
  - normalize-a-tent.3
  - chance-near-a-wall.3
  - lopsided-superposition.3
  - energy-from-drawn-state.1
  - which-is-stationary.1
  - step-height-from-shape.1
  - box-from-adjacent-levels.3
  - energy-of-a-given-state.1
  - oscillator-level-from-light.1
  - through-a-drawn-barrier.2
  - isotope-level-spacing.2
  - rank-tunneling.1
  - barrier-from-tip-current.3
disagreed: []
flagged: []
