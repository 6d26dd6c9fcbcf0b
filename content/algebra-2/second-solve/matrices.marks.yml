agreed:
  - scaled-difference.1
  - four-unknown-entries.1
  - linked-entries.3
  - both-entries-must-agree.3
  - stock-after-sales.3
  - sizes-of-products.1
  - one-entry.1
  - full-product.2
  - size-of-the-middle.1
  - cost-of-an-order.2
  - signed-determinant.2
  - no-inverse.2
  - pick-the-inverse.1
  - solve-by-inverse.2
  - decode-a-pair.1
disagreed: []
flagged: []
