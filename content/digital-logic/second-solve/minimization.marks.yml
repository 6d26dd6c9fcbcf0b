agreed:
  - number-a-cell.2
  - find-a-neighbor.3
  - name-four-groups.1
  - cover-seven-ones.2
  - tempting-square.1
  - one-group-of-zeros.2
  - choose-the-xs.1
  - product-from-a-map.1
  - invalid-codes.2
  - cheaper-form.2
  - patterns-that-merge.1
  - grade-four-terms.1
  - first-round-count.2
  - tabulate-to-the-end.1
  - count-primes-and-essentials.2
disagreed: []
flagged: []
