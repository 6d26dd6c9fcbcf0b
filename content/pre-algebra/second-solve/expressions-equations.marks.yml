agreed:
  - less-than-a-multiple.1
  - taxi-formula.1
  - four-phrases.1
  - negative-values.2
  - tables-in-a-row.2
  - collect-terms.3
  - four-expansions.2
  - missing-coefficient.1
  - subtract-a-group.1
  - rectangle-perimeter-rule.2
  - inverse-moves.1
  - divided-by-a-negative.1
  - two-steps.1
  - weeks-of-saving.1
  - shared-berries.1
disagreed: []
flagged: []
