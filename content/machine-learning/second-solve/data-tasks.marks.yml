agreed:
  - four-farm-projects.1
  - roles-of-columns.1
  - numbered-departments.1
  - mean-baseline.1
  - errors-removed.3
  - min-max-new-value.1
  - integer-coded-fuel.1
  - standardize-from-data.2
  - count-encoded-columns.3
  - spread-after-imputing.3
  - workflow-order.1
  - leaky-loan-feature.1
  - which-score-to-report.3
  - genes-before-split.1
  - duplicated-photos.3
disagreed: []
flagged: []
