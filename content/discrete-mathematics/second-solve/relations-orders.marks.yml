agreed:
  - read-the-arrows.1
  - which-property-fails.1
  - count-symmetric-relations.1
  - classes-of-squares.2
  - pairs-from-classes.1
  - boolean-product.1
  - exactly-two-steps.1
  - closure-of-a-fork.1
  - tail-and-cycle.2
  - closure-of-jumps.2
  - count-maximal.3
  - least-upper-bounds.1
  - alphabetical-schedule.1
  - count-schedules.1
  - task-window.1
disagreed: []
flagged: []
