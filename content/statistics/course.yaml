title: Statistics
field: maths
order: 13
areas:
  - id: collecting-data
    title: Collecting Data
  - id: describing-data
    title: Describing Data
    figures: true
  - id: estimation-confidence
    title: Estimation and Confidence
  - id: hypothesis-testing
    title: Hypothesis Testing
  - id: comparing-two-groups
    title: Comparing Two Groups
  - id: categorical-data-chi-square
    title: Categorical Data and Chi-Square
  - id: correlation-regression
    title: Correlation and Regression
    figures: true
  - id: anova-rank-tests
    title: ANOVA and Rank Tests
