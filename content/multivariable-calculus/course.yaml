title: Multivariable Calculus
field: maths
order: 9
areas:
  - id: vectors-geometry-of-space
    title: Vectors and Geometry of Space
    figures: true
  - id: curves-motion-in-space
    title: Curves and Motion in Space
    figures: true
  - id: partial-derivatives
    title: Partial Derivatives
    figures: true
  - id: gradients-optimization
    title: Gradients and Optimization
    figures: true
  - id: double-integrals
    title: Double Integrals
    figures: true
  - id: triple-integrals-jacobians
    title: Triple Integrals and Jacobians
    figures: true
  - id: vector-fields-line-integrals
    title: Vector Fields and Line Integrals
    figures: true
  - id: surface-integrals-theorems
    title: Surface Integrals and Theorems
    figures: true
