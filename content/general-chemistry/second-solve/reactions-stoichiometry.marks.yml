agreed:
  - molecules-in-tablet.2
  - same-hydrogen-count.1
  - formula-from-percents.1
  - molecular-formula-of-hydrocarbon.3
  - combustion-analysis.2
  - sum-of-coefficients.2
  - oxygen-demand-of-fuels.1
  - iron-from-ore.3
  - leftover-reactant.2
  - feed-for-two-stages.1
  - predict-precipitates.1
  - water-for-dilution.1
  - phosphate-net-ionic.1
  - acid-to-dissolve-metal.2
  - base-after-antacid.1
disagreed: []
flagged: []
