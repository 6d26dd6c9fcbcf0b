title: AP Calculus BC
field: maths
order: 19
examPrep: true
exam:
  minutes: 100
  types:
    - choice
areas:
  - id: limits-derivatives-review
    title: Limits and Derivatives Review
    examQuestions: 7
  - id: derivative-applications-review
    title: Applications of Derivatives Review
    examQuestions: 7
    figures: true
  - id: integration-techniques
    title: Integration Techniques and Improper Integrals
    examQuestions: 8
  - id: euler-logistic
    title: Euler's Method and Logistic Models
    examQuestions: 3
  - id: arc-length-applications
    title: Arc Length and Applications of Integration
    examQuestions: 3
  - id: parametric-vector
    title: Parametric and Vector-Valued Functions
    examQuestions: 3
  - id: polar-curves
    title: Polar Curves
    examQuestions: 3
    figures: true
  - id: series-convergence
    title: Series and Convergence Tests
    examQuestions: 4
  - id: taylor-power-series
    title: Taylor and Power Series
    examQuestions: 4
