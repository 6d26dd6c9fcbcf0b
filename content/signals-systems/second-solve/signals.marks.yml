agreed:
  - where-the-peak-goes.2
  - odd-sample.2
  - new-support.2
  - formula-from-graphs.1
  - rebuild-from-even.1
  - two-tone-period.1
  - sequence-period.1
  - power-with-shared-frequency.3
  - energy-after-scaling.2
  - energy-of-even-part.2
  - three-impulses.1
  - ramps-from-graph.1
  - scaled-impulse.1
  - closing-a-pulse.3
  - derivative-in-an-integral.2
disagreed: []
flagged: []
