title: Precalculus
field: maths
order: 6
areas:
  - id: analyzing-functions
    title: Analyzing Functions
    figures: true
  - id: polynomial-rational-graphs
    title: Polynomial and Rational Graphs
    figures: true
  - id: exponential-log-models
    title: Exponential and Log Models
    figures: true
  - id: systems-partial-fractions
    title: Systems and Partial Fractions
  - id: vectors-parametric-curves
    title: Vectors and Parametric Curves
    figures: true
  - id: conic-sections
    title: Conic Sections
    figures: true
  - id: series-induction-binomials
    title: Series, Induction and Binomials
  - id: a-first-look-at-limits
    title: A First Look at Limits
    figures: true
