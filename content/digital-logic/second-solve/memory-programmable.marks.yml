agreed:
  - capacity-from-pins.2
  - identify-the-memory.1
  - shared-address-pins.2
  - bit-line-signal.3
  - time-lost-to-refresh.3
  - count-the-chips.2
  - decoded-range.1
  - lines-for-the-decoder.1
  - find-an-alias.2
  - unclaimed-addresses.3
  - read-a-rom.1
  - read-a-pla.1
  - wide-parity.3
  - share-a-row.1
  - any-wide-function.1
disagreed: []
flagged: []
