title: Probability
field: maths
order: 12
areas:
  - id: counting-outcomes
    title: Counting Outcomes
  - id: events-probability-rules
    title: Events and Probability Rules
    figures: true
  - id: conditional-probability
    title: Conditional Probability
    figures: true
  - id: discrete-random-variables
    title: Discrete Random Variables
  - id: continuous-random-variables
    title: Continuous Random Variables
    figures: true
  - id: joint-distributions
    title: Joint Distributions
  - id: sums-limit-theorems
    title: Sums and Limit Theorems
  - id: random-processes
    title: Random Processes
    figures: true
