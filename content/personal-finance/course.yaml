title: Personal Finance
field: other
order: 61
free: true
areas:
  - id: budgeting
    title: Budgeting and Goals
  - id: pay-taxes
    title: Paychecks and Taxes
  - id: saving-interest
    title: Banking, Saving and Interest
  - id: credit-debt
    title: Credit and Debt
  - id: cars-housing
    title: Cars and Housing
  - id: insurance-fraud
    title: Insurance and Fraud Protection
  - id: investing
    title: Investing
  - id: retirement
    title: Retirement and Estate Planning
