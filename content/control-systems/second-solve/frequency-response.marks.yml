agreed:
  - decibels-at-one-frequency.1
  - high-frequency-limits.1
  - model-from-asymptotes.2
  - sensor-from-phase-lag.2
  - gain-from-crossover.1
  - read-phase-margin.2
  - read-gain-margin.3
  - margin-after-network-delay.2
  - gain-for-phase-margin.2
  - delay-margin-of-lag.1
  - rank-loops-by-settling.1
  - overshoot-from-measurements.2
  - turns-needed.1
  - turns-needed.2
  - turns-needed.3
  - count-from-nyquist-plot.1
  - count-from-nyquist-plot.2
  - count-from-nyquist-plot.3
  - conditionally-stable-gains.3
disagreed: []
flagged:
  - question: count-from-nyquist-plot.2
    finding: the right lobe is cut off at the top and bottom of the figure, so the
      curve does not look closed
    resolution: The vertical range was too small for this row, so it was widened and the whole closed curve now shows.
