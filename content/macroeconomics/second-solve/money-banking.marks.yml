agreed:
  - jobs-of-money.1
  - pesos-in-inflation.1
  - total-m2.1
  - barter-prices.3
  - three-transfers.1
  - expansion-sequence.1
  - excess-after-withdrawal.2
  - cash-from-drawer.3
  - leverage-after-losses.3
  - size-the-purchase.1
  - long-run-inflation.1
  - two-year-bond.3
  - rank-rate-risk.1
  - price-level-decade.1
  - money-growth-and-bond.1
disagreed: []
flagged: []
