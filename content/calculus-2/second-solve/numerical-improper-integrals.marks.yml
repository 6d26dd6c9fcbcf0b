agreed:
  - four-trapezoids.2
  - pond-by-simpson.3
  - trapezoids-for-accuracy.1
  - simpson-on-quartic.3
  - improve-two-estimates.3
  - logarithmic-tail.1
  - spike-at-lower-limit.1
  - odd-over-whole-line.2
  - squared-log-near-zero.1
  - improper-at-both-ends.2
  - spikes-and-tails.2
  - bell-tail-proof.2
  - which-tail-converges.1
  - exponent-under-cosine-gap.1
  - exponent-window.3
disagreed: []
flagged: []
