title: Algebra I
field: maths
order: 2
free: true
areas:
  - id: linear-equations
    title: Linear Equations
  - id: inequalities-absolute-value
    title: Inequalities and Absolute Value
  - id: functions-patterns
    title: Functions and Patterns
    figures: true
  - id: lines-their-graphs
    title: Lines and Their Graphs
    figures: true
  - id: systems-of-equations
    title: Systems of Equations
    figures: true
  - id: exponents-roots-growth
    title: Exponents, Roots and Growth
  - id: polynomials-factoring
    title: Polynomials and Factoring
  - id: quadratic-equations
    title: Quadratic Equations
    figures: true
