agreed:
  - how-many-pickers.2
  - events-for-carpenters.1
  - worker-for-price-setter.3
  - tutors-arrive.2
  - price-reaches-wages.1
  - rank-the-methods.1
  - competitive-minimum.2
  - swap-machine-for-labor.2
  - company-town-wage.1
  - monopsony-minimum.2
  - reasons-for-gaps.1
  - share-from-lorenz.3
  - unexplained-gap.3
  - policies-and-gini.1
  - gini-of-two-groups.3
disagreed: []
flagged: []
