title: Numerical Methods
field: maths
order: 15
areas:
  - id: error-floating-point
    title: Error and Floating Point
  - id: root-finding
    title: Root Finding
    figures: true
  - id: solving-linear-systems
    title: Solving Linear Systems
  - id: interpolation-curve-fitting
    title: Interpolation and Curve Fitting
    figures: true
  - id: differentiation-quadrature
    title: Differentiation and Quadrature
  - id: eigenvalues-optimization
    title: Eigenvalues and Optimization
  - id: initial-value-problems
    title: Initial Value Problems
  - id: boundary-value-problems-pdes
    title: Boundary Value Problems and PDEs
    figures: true
