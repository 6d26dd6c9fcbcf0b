agreed:
  - pairs-that-collide.1
  - hash-a-word.3
  - one-chain-in-order.1
  - average-successful-search.1
  - evenly-spaced-keys.3
  - linear-probing-slot.3
  - three-probe-sequences.1
  - emptied-slot.1
  - reusing-a-tombstone.1
  - recover-the-insertion-order.1
  - load-after-growth.3
  - two-bloom-queries.1
  - resize-without-rehashing.2
  - clearing-bloom-bits.1
  - reads-behind-a-filter.1
disagreed: []
flagged: []
