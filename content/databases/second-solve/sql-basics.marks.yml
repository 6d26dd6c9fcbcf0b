agreed:
  - like-patterns.1
  - and-before-or.1
  - logical-order.1
  - second-page.1
  - distinct-pairs.2
  - three-truth-values.1
  - four-aggregates.1
  - negated-filter.1
  - not-in-with-null.1
  - sum-of-a-sum.3
  - types-for-a-shop.1
  - update-reads-old-values.3
  - constraint-for-seats.1
  - rows-that-get-in.1
  - three-changes.2
disagreed: []
flagged: []
