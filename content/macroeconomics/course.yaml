title: Macroeconomics
field: other
order: 63
areas:
  - id: gdp
    title: Measuring National Output
    figures: true
  - id: inflation-unemployment
    title: Inflation and Unemployment
  - id: growth-saving
    title: Growth, Saving and Investment
    figures: true
  - id: money-banking
    title: Money and Banking
  - id: spending-multiplier
    title: Spending and the Multiplier
    figures: true
  - id: ad-as
    title: Aggregate Demand and Supply
    figures: true
  - id: policy
    title: Fiscal and Monetary Policy
    figures: true
  - id: open-economy
    title: The Open Economy
    figures: true
