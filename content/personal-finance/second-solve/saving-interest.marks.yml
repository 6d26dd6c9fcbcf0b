agreed:
  - simple-for-months.2
  - checking-fees.1
  - compound-quarterly.2
  - cd-cashed-early.2
  - break-even-balance.3
  - apy-from-monthly.1
  - cash-in-a-drawer.1
  - rank-by-yield.1
  - real-change.3
  - yield-to-keep-up.3
  - deposit-today.2
  - rank-payouts.1
  - four-yearly-deposits.3
  - cash-or-installments.3
  - goal-with-head-start.2
disagreed: []
flagged: []
