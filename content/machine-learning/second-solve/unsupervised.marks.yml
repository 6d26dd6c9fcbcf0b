agreed:
  - elbow.1
  - move-center.2
  - inertia-round.1
  - silhouette.1
  - local-optimum.1
  - single-order.1
  - responsibility.3
  - complete-height.1
  - chain-cut.1
  - unequal-spreads.2
  - keep-components.1
  - pca-score.2
  - change-units.1
  - redundant-feature.1
  - reconstruction.2
disagreed: []
flagged: []
