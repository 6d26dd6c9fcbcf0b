agreed:
  - one-number-four-ways.1
  - bag-mass.3
  - jump-margin.3
  - before-rounding.2
  - estimate-the-bill.1
  - small-product.1
  - look-alike-decimals.1
  - filling-cups.1
  - mixed-ranking.1
  - change-for-cherries.2
  - side-of-a-patio.3
  - between-integers.3
  - root-of-a-sum.2
  - roots-in-order.1
  - boxes-on-a-floor.1
disagreed: []
flagged: []
