agreed:
  - row-of-an-equation.1
  - parabola-rows.1
  - reduce-two-rows.1
  - three-equations.3
  - column-relation.3
  - read-echelon-forms.1
  - wide-system.2
  - parallel-lines.1
  - two-special-values.1
  - condition-on-right-side.3
  - line-of-solutions.2
  - another-solution.2
  - largest-flow.2
  - find-the-weights.2
  - into-the-plane.3
disagreed: []
flagged: []
