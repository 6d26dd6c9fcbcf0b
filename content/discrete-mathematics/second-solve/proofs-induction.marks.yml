agreed:
  - square-of-an-odd.1
  - divides-a-product.2
  - same-letter-twice.1
  - first-composite-value.1
  - best-guaranteed-divisor.2
  - relatives-of-a-conditional.1
  - opening-assumption.2
  - irrational-logarithm.1
  - what-euclid-shows.1
  - always-irrational.1
  - divisibility-step.3
  - inequality-chain.1
  - sum-formula-step.2
  - stamp-base-cases.3
  - gap-in-the-ladder.3
disagreed: []
flagged: []
