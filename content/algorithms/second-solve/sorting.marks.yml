agreed:
  - insertion-sort-paused.1
  - comparisons-in-a-merge.3
  - shifts-for-two-runs.2
  - whole-merge-sort.1
  - one-distant-swap.2
  - lomuto-result.2
  - rank-after-three-rounds.3
  - which-was-the-pivot.2
  - quickselect-comparisons.2
  - quicksort-on-equal-keys.1
  - counting-sort-position.2
  - radix-after-two-passes.1
  - a-sort-for-each-job.1
  - sorting-by-two-fields.1
  - best-digit-width.1
disagreed: []
flagged: []
