title: Differential Equations
field: maths
order: 11
areas:
  - id: solutions-slope-fields
    title: Solutions and Slope Fields
    figures: true
  - id: first-order-equations
    title: First-Order Equations
  - id: second-order-linear-equations
    title: Second-Order Linear Equations
  - id: oscillations-resonance
    title: Oscillations and Resonance
    figures: true
  - id: series-solutions
    title: Series Solutions
  - id: laplace-transforms
    title: Laplace Transforms
  - id: systems-phase-planes
    title: Systems and Phase Planes
    figures: true
  - id: fourier-series-pdes
    title: Fourier Series and PDEs
