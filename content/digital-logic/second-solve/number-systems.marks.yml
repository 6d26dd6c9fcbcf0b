agreed:
  - read-a-byte.1
  - decimal-to-hex.2
  - fraction-to-bits.3
  - octal-to-hex.3
  - drifting-timer.3
  - signed-reading.1
  - sort-signed-bytes.1
  - six-bit-difference.3
  - which-sum-overflows.2
  - width-of-a-total.1
  - read-bcd.1
  - attach-parity.2
  - next-gray-code.3
  - bcd-sum.3
  - row-and-column-parity.1
disagreed: []
flagged: []
