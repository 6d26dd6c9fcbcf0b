title: AP Statistics
field: maths
order: 20
examPrep: true
exam:
  minutes: 90
  types:
    - choice
areas:
  - id: one-variable-data
    title: Exploring One-Variable Data
    examQuestions: 5
    figures: true
  - id: collecting-data
    title: Collecting Data
    examQuestions: 6
  - id: probability
    title: Two-Way Tables and Probability
    examQuestions: 4
  - id: random-variables-distributions
    title: Random Variables and Distributions
    examQuestions: 5
  - id: one-proportion-inference
    title: Inference for One Proportion
    examQuestions: 5
  - id: two-proportions-chi-square
    title: Two Proportions and Chi-Square Tests
    examQuestions: 4
  - id: inference-for-means
    title: Inference for Means
    examQuestions: 7
  - id: regression
    title: Regression Analysis
    examQuestions: 6
    figures: true
