agreed:
  - element-address.3
  - position-to-cell.2
  - two-known-addresses.3
  - layout-mismatch.2
  - width-from-addresses.2
  - open-a-gap.1
  - which-operation-slows.1
  - insert-then-delete.3
  - drain-from-the-front.2
  - scaling-front-insertions.2
  - spare-slots.2
  - writes-per-append.2
  - grow-then-shrink.3
  - policy-with-constant-cost.1
  - resizing-at-the-boundary.3
disagreed: []
flagged: []
