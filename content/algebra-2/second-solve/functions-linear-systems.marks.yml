agreed:
  - rule-at-the-boundary.1
  - equation-of-a-v.3
  - four-vertices.1
  - tiered-water-bill.3
  - width-of-a-tent.1
  - shift-a-root.1
  - images-of-a-point.2
  - squeezed-domain.2
  - shift-a-quadratic.2
  - shift-then-stretch.1
  - elimination-plan.1
  - best-corner.2
  - solve-for-x.3
  - weighed-in-pairs.3
  - tables-and-shelves.2
disagreed: []
flagged: []
