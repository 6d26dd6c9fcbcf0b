agreed:
  - estimate-the-correlation.4
  - equation-from-summaries.3
  - second-round.1
  - only-those-hired.1
  - predict-in-reverse.2
  - heating-residual.2
  - three-residual-plots.1
  - high-r-squared-curve.1
  - r-squared-from-data.2
  - lost-observation.3
  - slope-statistic.1
  - meaning-of-a-coefficient.2
  - compare-two-hotels.1
  - slope-of-one.3
  - sign-that-flips.1
disagreed: []
flagged: []
