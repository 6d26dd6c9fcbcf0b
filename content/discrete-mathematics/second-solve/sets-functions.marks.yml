agreed:
  - four-operations.1
  - exactly-one-set.2
  - subsets-of-a-product.2
  - union-of-power-sets.3
  - pairs-one-way-only.3
  - classify-integer-maps.1
  - multiply-on-a-clock.3
  - size-of-an-image.2
  - size-of-a-preimage.2
  - bijective-composition.1
  - negative-floors.2
  - floor-equation.2
  - the-uncountable-one.1
  - position-in-the-list.2
  - diagonal-argument.1
disagreed: []
flagged: []
