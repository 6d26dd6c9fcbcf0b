title: SAT Math
field: maths
order: 16
examPrep: true
exam:
  minutes: 70
  types:
    - choice
    - number
  choicePercent: 75
areas:
  - id: linear-equations
    title: Linear Equations and Functions
    examQuestions: 8
  - id: systems-inequalities
    title: Linear Systems and Inequalities
    examQuestions: 7
  - id: equivalent-expressions
    title: Equivalent Expressions
    examQuestions: 4
  - id: nonlinear-equations
    title: Nonlinear Equations and Systems
    examQuestions: 5
  - id: nonlinear-functions
    title: Nonlinear Functions
    examQuestions: 6
    figures: true
  - id: ratios-percentages
    title: Ratios, Rates, and Percentages
    examQuestions: 3
  - id: data-probability
    title: Data, Statistics, and Probability
    examQuestions: 4
    figures: true
  - id: geometry-trigonometry
    title: Geometry and Trigonometry
    examQuestions: 7
    figures: true
