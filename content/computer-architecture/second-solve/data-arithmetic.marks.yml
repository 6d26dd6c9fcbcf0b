agreed:
  - read-a-word.3
  - record-size.1
  - rank-layouts.1
  - wrong-byte-order.1
  - byte-in-an-array.2
  - four-bit-operations.1
  - product-midway.1
  - signed-field.1
  - recover-the-multiplier.1
  - two-shift-extract.2
  - decode-a-float.1
  - encode-a-float.2
  - rank-float-words.1
  - add-then-subtract.2
  - order-of-addition.2
disagreed: []
flagged:
  - question: recover-the-multiplier.1
    finding: the answer is simply the first value listed, so this row needs no
      reasoning about the shifts
    resolution: Rows 1 and 3 had odd multipliers, which put the answer first in the trace, so both now use even ones.
