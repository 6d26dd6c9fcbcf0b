agreed:
  - one-row-of-the-matrix.2
  - counting-stored-entries.1
  - cost-of-four-queries.1
  - lists-packed-in-an-array.1
  - memory-break-even.3
  - words-under-a-prefix.3
  - nodes-for-four-words.1
  - queries-on-long-edges.1
  - nodes-freed-by-a-deletion.1
  - nodes-after-compression.1
  - size-of-a-set.2
  - one-compressing-find.1
  - five-unions.1
  - links-in-three-finds.2
  - tallest-tree-by-size.3
disagreed: []
flagged: []
