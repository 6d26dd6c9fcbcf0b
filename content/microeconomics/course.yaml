title: Microeconomics
field: other
order: 62
areas:
  - id: scarcity-trade
    title: Scarcity, Choice and Trade
    figures: true
  - id: supply-demand
    title: Supply, Demand and Elasticity
    figures: true
  - id: welfare-policy
    title: Surplus, Taxes and Controls
    figures: true
  - id: consumer-choice
    title: Consumer Choice
    figures: true
  - id: costs-competition
    title: Costs and Perfect Competition
    figures: true
  - id: market-power
    title: Monopoly and Oligopoly
    figures: true
  - id: factor-markets
    title: Labor Markets and Inequality
    figures: true
  - id: market-failure
    title: Market Failure
    figures: true
