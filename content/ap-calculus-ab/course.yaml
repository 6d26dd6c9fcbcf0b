title: AP Calculus AB
field: maths
order: 18
examPrep: true
exam:
  minutes: 100
  types:
    - choice
areas:
  - id: limits-continuity
    title: Limits and Continuity
    examQuestions: 5
    figures: true
  - id: derivative-rules
    title: 'Derivatives: Definition and Basic Rules'
    examQuestions: 5
  - id: composite-implicit-inverse
    title: Composite, Implicit, and Inverse Functions
    examQuestions: 4
  - id: derivatives-in-context
    title: Derivatives in Context
    examQuestions: 5
  - id: analyzing-functions
    title: Analyzing Functions with Derivatives
    examQuestions: 7
    figures: true
  - id: integration-accumulation
    title: Integration and Accumulation
    examQuestions: 8
    figures: true
  - id: differential-equations
    title: Differential Equations
    examQuestions: 3
    figures: true
  - id: applications-of-integration
    title: Applications of Integration
    examQuestions: 5
    figures: true
