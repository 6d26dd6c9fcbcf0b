agreed:
  - fourth-by-recursion.1
  - limits-matter.1
  - alternating-sum.2
  - stocked-pond.1
  - recover-the-start.3
  - distant-term.3
  - first-from-two-terms.3
  - theater-seats.1
  - sum-of-multiples.1
  - why-the-sum-works.1
  - alternating-geometric.2
  - kind-of-pattern.1
  - ratio-from-two-terms.2
  - spreading-message.2
  - bouncing-ball.3
disagreed: []
flagged: []
