agreed:
  - layout-for-a-workload.1
  - pages-for-a-table.2
  - scan-two-columns.3
  - room-to-grow.1
  - mixed-workload.2
  - fan-out-of-a-page.3
  - path-of-a-range-scan.1
  - pages-in-a-range-scan.1
  - levels-of-an-index.2
  - memory-for-upper-levels.3
  - index-for-each-query.1
  - clustered-saving.2
  - follow-the-pointers.2
  - entries-scanned.3
  - cover-and-sort.1
disagreed: []
flagged: []
