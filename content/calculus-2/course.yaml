title: Calculus II
field: maths
order: 8
areas:
  - id: volumes-lengths-surfaces
    title: Volumes, Lengths and Surfaces
    figures: true
  - id: techniques-of-integration
    title: Techniques of Integration
  - id: numerical-improper-integrals
    title: Numerical and Improper Integrals
  - id: physical-applications
    title: Physical Applications
    figures: true
  - id: sequences-infinite-series
    title: Sequences and Infinite Series
  - id: convergence-tests
    title: Convergence Tests
  - id: power-taylor-series
    title: Power and Taylor Series
  - id: parametric-polar-calculus
    title: Parametric and Polar Calculus
    figures: true
