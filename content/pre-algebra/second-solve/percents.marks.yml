agreed:
  - where-the-point-goes.2
  - quiz-score.3
  - empty-seats.3
  - different-wholes.1
  - percent-of-the-rest.1
  - full-tank.2
  - club-growth.2
  - four-changes.1
  - before-the-raise.2
  - up-then-down.1
  - sale-price.1
  - savings-balance.1
  - discount-then-tax.3
  - loan-in-months.3
  - rate-from-balance.3
disagreed: []
flagged: []
