agreed:
  - margins-of-a-table.1
  - marginal-on-a-rectangle.3
  - marginal-on-a-triangle.1
  - below-a-line.1
  - outlast-by-a-factor.3
  - mean-of-a-row.1
  - slice-of-a-density.1
  - derive-a-conditional-mean.1
  - break-a-stick.3
  - robot-in-a-maze.2
  - covariance-of-indicators.1
  - uncorrelated-square.1
  - shared-rolls.2
  - spread-of-a-difference.3
  - correlated-average.1
disagreed: []
flagged: []
