agreed:
  - four-principal-values.1
  - tangent-of-an-arccosine.2
  - arcsine-of-a-sine.3
  - algebraic-form.2
  - sum-of-two-arctangents.3
  - cosine-over-one-turn.1
  - smaller-sine-solution.1
  - general-tangent-solution.1
  - last-solution-in-a-turn.3
  - count-multiple-angle-solutions.3
  - quadratic-in-cosine.2
  - lost-by-dividing.1
  - steps-for-a-mixed-equation.1
  - double-angle-equation.2
  - squaring-adds-solutions.1
disagreed: []
flagged: []
