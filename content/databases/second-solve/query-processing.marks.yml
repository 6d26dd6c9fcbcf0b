agreed:
  - two-filters.2
  - either-filter.1
  - range-from-a-histogram.1
  - break-even-selectivity.3
  - cheapest-access-path.2
  - join-for-the-job.1
  - transfers-in-a-sort.2
  - block-nested-loops.2
  - memory-for-two-passes.2
  - merge-against-hash.1
  - lowest-place-for-a-filter.1
  - columns-to-carry.1
  - join-size-estimate.3
  - pages-after-pushdown.1
  - best-join-order.1
disagreed: []
flagged: []
