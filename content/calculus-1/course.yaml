title: Calculus I
field: maths
order: 7
free: true
areas:
  - id: limits-continuity
    title: Limits and Continuity
    figures: true
  - id: derivative
    title: The Derivative
    figures: true
  - id: differentiation-rules
    title: Differentiation Rules
  - id: chain-rule-implicit-forms
    title: Chain Rule and Implicit Forms
  - id: derivatives-curve-shape
    title: Derivatives and Curve Shape
    figures: true
  - id: applications-of-derivatives
    title: Applications of Derivatives
    figures: true
  - id: integrals
    title: Integrals
    figures: true
  - id: substitution-area-change
    title: Substitution, Area and Change
    figures: true
