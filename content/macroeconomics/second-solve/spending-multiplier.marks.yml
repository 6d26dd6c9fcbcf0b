agreed:
  - raise-after-tax.1
  - moving-the-line.1
  - mps-from-graph.2
  - saving-from-function.1
  - break-even-income.3
  - inventory-signal.3
  - pessimism-spreads.1
  - solve-the-cross.3
  - actual-and-planned.2
  - everyone-saves-more.1
  - induced-consumption.1
  - shift-on-the-cross.1
  - exports-with-leaks.3
  - rank-the-multipliers.1
  - tax-rate-from-slump.3
disagreed: []
flagged: []
