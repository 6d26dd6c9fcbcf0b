agreed:
  - delivery-residual.1
  - rank-residuals.1
  - mse-from-plot.2
  - r-squared-from-table.3
  - r-squared-in-new-city.1
  - slope-of-four-points.3
  - batch-step.1
  - predict-from-summaries.3
  - prediction-after-update.2
  - largest-stable-rate.3
  - negative-bedroom-weight.1
  - shape-of-residuals.1
  - shape-of-residuals.2
  - rank-standardized-effects.1
  - crossing-residuals.1
  - effect-with-interaction.3
disagreed: []
flagged:
  - question: shape-of-residuals.2
    finding: the points at x = 2 and 7 are partly hidden by tick labels
    resolution: The residuals were moved clear of the tick labels, keeping the same arch and the same key.
