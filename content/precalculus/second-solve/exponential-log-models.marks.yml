agreed:
  - three-curves.1
  - start-from-two-counts.1
  - base-from-a-graph.3
  - exponential-above-a-floor.1
  - cooling-soup.2
  - half-life-from-a-percent.3
  - ceiling-in-disguise.2
  - doubling-from-tripling.1
  - fastest-spread.2
  - logistic-from-counts.2
  - acidity-ratio.1
  - semilog-line.1
  - how-many-machines.3
  - log-log-scaling.1
  - subtract-background-noise.2
disagreed: []
flagged: []
