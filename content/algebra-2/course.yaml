title: Algebra II
field: maths
order: 4
areas:
  - id: functions-linear-systems
    title: Functions and Linear Systems
    figures: true
  - id: quadratics-complex-numbers
    title: Quadratics and Complex Numbers
  - id: polynomial-equations
    title: Polynomial Equations
  - id: radicals-rational-exponents
    title: Radicals and Rational Exponents
  - id: exponentials-logarithms
    title: Exponentials and Logarithms
  - id: rational-expressions
    title: Rational Expressions
  - id: sequences-series
    title: Sequences and Series
  - id: matrices
    title: Matrices
