agreed:
  - mold-for-fine-grains.1
  - atoms-in-a-nucleus.1
  - fraction-at-a-later-time.1
  - jump-in-nucleation-rate.1
  - time-to-finish-transforming.2
  - four-cooling-paths.1
  - hardness-or-hardenability.1
  - two-holds-and-a-quench.1
  - thickest-bar-that-hardens.2
  - steel-for-a-gentle-quench.1
  - treatment-for-each-job.1
  - rank-ties-by-mass.1
  - rescue-an-aged-batch.1
  - break-even-price.2
  - mass-of-a-panel.1
disagreed: []
flagged: []
