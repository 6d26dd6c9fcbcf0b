agreed:
  - rank-growth.1
  - competing-exponentials.3
  - side-of-approach.1
  - function-of-itself.2
  - log-over-root.2
  - hide-the-jump.1
  - log-difference-quotient.3
  - exponential-meets-arctangent.3
  - composite-limit-from-table.3
  - parabola-meets-root.1
  - derivative-at-infinity.2
  - unknown-join.2
  - product-inside-composite.1
  - arctangent-of-quotient.3
  - ellipse-at-a-height.2
  - implicit-mixed-term.1
  - inverse-inside-quotient.2
  - second-derivative-of-inverse.2
disagreed: []
flagged:
  - question: log-difference-quotient.3
    finding: the option 18/163 does not look like any real mistake
    resolution: The key was right, but that option came from a far-fetched mistake, so it was replaced by the one from differentiating ln u as 1 over the derivative of u.
