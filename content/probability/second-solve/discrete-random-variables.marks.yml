agreed:
  - gap-between-dice.1
  - smaller-ticket.3
  - fair-price.2
  - variance-from-a-table.2
  - expected-squared-miss.1
  - exact-free-throws.1
  - overbooked-shuttle.2
  - waiting-expressions.1
  - third-sale.1
  - first-to-hit.3
  - one-bad-in-sample.2
  - sample-to-catch.1
  - flaws-in-a-cable.3
  - rate-from-zeros.2
  - choose-the-model.1
disagreed: []
flagged: []
